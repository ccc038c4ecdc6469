import { stripAccents } from "./fold";

/** A folded word, and the forms and classes that it answers to. */
export interface Word {
  text: string;
  symbols: string[];
  /** Shared by all words with the same symbols, which no pattern can tell apart. */
  kind: number;
}

export interface Vocabulary {
  /** Lists a form: a word, or one with wildcards. */
  addForm(form: string): void;
  /** Makes a form or a class part of a class. */
  addMember(member: string, className: string): void;
  addException(form: string, className: string): void;
  /** Call it only after every pattern has been added. */
  describe(text: string): Word;
}

interface Wildcard {
  form: string;
  parts: string[];
}

const MIN_STEM_LENGTH = 2;
// Shorter words often differ by their accent alone: e and è, si and sí.
const MIN_LENGTH_WITHOUT_ACCENTS = 4;

// Adds a value to the list kept under a key.
export function addTo<Key, Value>(
  lists: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

// Tests a word against the pieces of a form that was split at its wildcards.
function fitsParts(text: string, parts: string[]): boolean {
  const first = parts[0] ?? "";
  const last = parts[parts.length - 1] ?? "";
  if (!text.startsWith(first) || !text.endsWith(last)) return false;
  let at = first.length || MIN_STEM_LENGTH;
  for (let index = 1; index < parts.length - 1; index++) {
    const part = parts[index] ?? "";
    const found = text.indexOf(part, at);
    if (found < 0) return false;
    at = found + part.length;
  }
  return at <= text.length - last.length;
}

// Names the shelf for a wildcard form: its first two letters, else its last two.
function shelfOf(parts: string[]): string {
  const first = parts[0] ?? "";
  return first ? `${first.slice(0, 2)}*` : `*${parts.at(-1)?.slice(-2)}`;
}

// Creates the index from a word to every form and class that it matches.
export function createVocabulary(): Vocabulary {
  const forms = new Set<string>();
  const accentedForms = new Map<string, string[]>();
  const wildcards = new Map<string, Wildcard[]>();
  const classesOf = new Map<string, string[]>();
  const exceptionsOf = new Map<string, string[]>();
  const kinds = new Map<string, number>();

  function addForm(form: string): void {
    if (forms.has(form)) return;
    forms.add(form);
    const bare = stripAccents(form);
    const hasBareTwin =
      bare !== form &&
      bare.replace(/\*/g, "").length >= MIN_LENGTH_WITHOUT_ACCENTS;
    if (form.includes("*")) {
      for (const spelling of hasBareTwin ? [form, bare] : [form]) {
        const parts = spelling.split("*");
        addTo(wildcards, shelfOf(parts), { form, parts });
      }
    } else if (hasBareTwin) {
      addTo(accentedForms, bare, form);
    }
  }

  function findForms(text: string): string[] {
    const found = forms.has(text)
      ? [text]
      : (accentedForms.get(text)?.slice() ?? []);
    if (wildcards.size === 0) return found;
    const shelves = [
      `${text.slice(0, 2)}*`,
      `${text.charAt(0)}*`,
      `*${text.slice(-2)}`,
      `*${text.slice(-1)}`,
      "*",
    ];
    for (const shelf of shelves) {
      wildcards.get(shelf)?.forEach(({ form, parts }) => {
        const isFit = form === "*" || fitsParts(text, parts);
        if (isFit && !found.includes(form)) found.push(form);
      });
    }
    return found;
  }

  function describe(text: string): Word {
    const symbols = findForms(text);
    const barred = symbols.flatMap((form) => exceptionsOf.get(form) ?? []);
    // The list grows as it is read, which takes in classes of classes.
    for (let index = 0; index < symbols.length; index++) {
      classesOf.get(symbols[index] ?? "")?.forEach((name) => {
        if (!barred.includes(name) && !symbols.includes(name)) {
          symbols.push(name);
        }
      });
    }
    const key = symbols.join(" ");
    const kind = kinds.get(key) ?? kinds.size;
    kinds.set(key, kind);
    return { text, symbols, kind };
  }

  return {
    addForm,
    addMember: (member, className) => addTo(classesOf, member, className),
    addException: (form, className) => addTo(exceptionsOf, form, className),
    describe,
  };
}
