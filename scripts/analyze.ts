// Runs the app's organizer, crisis check and thought comparison over JSON Lines.
import { createInterface } from "node:readline";

import { z } from "zod";

import { loadLexicon } from "@/locales/lexicons";
import { hasCrisisPhrase } from "@/services/crisis/phrases";
import { organize } from "@/services/organizer/organize";
import { normalizeThought } from "@/services/reframes/normalize";
import {
  similarity,
  SIMILARITY_THRESHOLD,
} from "@/services/reframes/similarity";
import { detectLanguage } from "@/services/text/detectLanguage";
import { type Language, LANGUAGES } from "@/types/language";

// A phone reports a tag such as "pt-BR".
const language = z
  .string()
  .transform((tag) => tag.toLowerCase().split(/[-_]/)[0])
  .pipe(z.enum(LANGUAGES));
const reflectionSchema = z.object({ language, text: z.string() });
const pairSchema = z.object({ language, a: z.string(), b: z.string() });

// Organizes one reflection in the language that it is written in.
async function analyzeReflection(text: string, phoneLanguage: Language) {
  const lexicon = await loadLexicon(detectLanguage(text, phoneLanguage));
  return { ...organize(text, lexicon), crisis: hasCrisisPhrase(text) };
}

// Tells whether two thoughts would cluster, read in the language of both together.
async function comparePair(a: string, b: string, phoneLanguage: Language) {
  const shared = detectLanguage(`${a}\n${b}`, phoneLanguage);
  const lexicon = await loadLexicon(shared);
  const score = similarity(
    normalizeThought(a, lexicon),
    normalizeThought(b, lexicon),
  );
  return { same: score >= SIMILARITY_THRESHOLD };
}

// Answers one line of input, or throws if it is not a request.
function answer(line: string): Promise<object> {
  const request: unknown = JSON.parse(line);
  if (request instanceof Object && ("a" in request || "b" in request)) {
    const pair = pairSchema.parse(request);
    return comparePair(pair.a, pair.b, pair.language);
  }
  const reflection = reflectionSchema.parse(request);
  return analyzeReflection(reflection.text, reflection.language);
}

// Says what is wrong with a line. The JSON parser's own message would quote it.
function describeProblem(error: unknown): string {
  if (error instanceof SyntaxError) return "not valid JSON";
  if (!(error instanceof z.ZodError)) throw error;
  return error.issues
    .map(({ path, message }) => `${path.join(".") || "request"}: ${message}`)
    .join("; ");
}

// Writes one line for each request, so that a bad line shifts none of the others.
async function main(): Promise<void> {
  let lineNumber = 0;
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const line of lines) {
    lineNumber++;
    if (line.trim() === "") continue;
    try {
      console.log(JSON.stringify(await answer(line.trim())));
    } catch (problem) {
      const error = `Line ${lineNumber}: ${describeProblem(problem)}`;
      console.log(JSON.stringify({ error }));
      console.error(error);
      process.exitCode = 1;
    }
  }
}

void main();
