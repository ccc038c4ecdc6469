import { randomUUID } from "node:crypto";

import type { Emotion, Entry, Thought } from "@/types/record";

const WRITTEN_AT = Date.UTC(2026, 2, 14, 9, 30);
const HOUR_MS = 60 * 60_000;

// A rated, hot thought.
export function makeThought(
  text: string,
  overrides: Partial<Thought> = {},
): Thought {
  return {
    id: randomUUID(),
    text,
    beliefBefore: 80,
    isRated: true,
    isHot: true,
    ...overrides,
  };
}

// A feeling rated before and after.
export function makeEmotion(
  name: string,
  overrides: Partial<Emotion> = {},
): Emotion {
  return {
    id: randomUUID(),
    name,
    intensityBefore: 70,
    isRated: true,
    intensityAfter: 30,
    isAddedAfterwards: false,
    ...overrides,
  };
}

// A complete entry with all seven columns filled.
export function makeEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: randomUUID(),
    createdAt: WRITTEN_AT,
    updatedAt: WRITTEN_AT,
    utcOffsetMinutes: 60,
    status: "complete",
    source: "text",
    rawText:
      "My manager sent the report back. I felt anxious. I always mess everything up.",
    structuredBy: "device",
    language: "en",
    countsAgainst: "trial",
    resumeAt: "situation",
    situation: "My manager sent the report back.",
    emotions: [makeEmotion("Anxious")],
    thoughts: [makeThought("I always mess everything up")],
    evidenceFor: [{ id: randomUUID(), text: "Two figures were wrong" }],
    evidenceAgainst: [
      { id: randomUUID(), text: "The last five reports went through" },
    ],
    balancedThought: "I made two mistakes, and most of my work is sound",
    balancedBelief: 60,
    isHotThoughtTrue: false,
    nextStep: "",
    ...overrides,
  };
}

// Gives numbers from 0 up to 1, the same ones for the same seed.
export function seededRandom(seed: number): () => number {
  let state = seed;
  return function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

// Each slot's choices, between bars. A choice may hold further {slots}.
const PHRASES: Record<string, string> = {
  person:
    "my manager|my sister|my brother|Mum|Dad|my partner|the landlord|my neighbour|the doctor|my tutor|a client|my flatmate|the coach|Zoë|Marta|Tom|Priya|Jonas|Aiko|Sam|Olu|Inés|Karl|Noor",
  thing:
    "report|exam|presentation|interview|rent|wedding|project|essay|budget|diagnosis|holiday|deadline|audition|dinner|mortgage|driving test|contract|rehearsal|application|garden|thesis|shift|invoice|reunion|move|speech|portfolio|race|lesson|repair|appraisal|party|loan|pitch|timetable|visit",
  place:
    "at work|in the kitchen|on the bus|at the café|in the car|at the gym|on a video call|in the supermarket|at the station|in the waiting room",
  time: "This morning|At lunch|Last night|On Monday|After the meeting|Before breakfast|Late on Friday|At the weekend",
  act: "asked about|criticised|cancelled|forgot|joked about|went quiet about|postponed|complained about|questioned|brought up",
  label:
    "lazy|boring|selfish|incompetent|weak|careless|awkward|stupid|needy|unreliable|slow|difficult|childish|cold|dramatic|naive|rude|useless",
  verb: "finish|handle|afford|understand|fix|survive|organise|explain|manage|face|enjoy|pass|plan|deserve",
  event:
    "{time} {person} {act} the {thing} {place}.|I was {place} when {person} {act} the {thing}.|{time} I read a message from {person} about the {thing} and did not reply.",
  detail:
    "I kept going over it {place} and could not settle to anything else.|Later {person} {act} the {thing}, and I changed the subject.|I had slept badly because of the {thing}, so I was already on edge.|I meant to talk to {person} about it but put it off again.",
  recurring:
    "I always mess everything up|I mess everything up always|I am not good enough|Nobody likes me|I will never get better|I am a burden|Everything is my fault|I can't cope|I always let people down",
  thought:
    "{person} {belief} I am {label} {when}|I will never {verb} the {thing} and {person} will {reaction} me|I am too {label} to {verb} the {thing} {when}|I should {verb} the {thing} or {person} will {reaction} me|What if {person} {belief} I am {label} and {label}|If I can't {verb} the {thing} {when} then {person} will {reaction} me and the {thing} will be {outcome}|The {thing} is {outcome} and I am {label}|{person} will {reaction} me {when}|My {thing} will be {outcome} {when}",
  belief:
    "thinks|knows|suspects|assumes|says|has decided|can tell|has noticed|believes|reckons",
  reaction:
    "leave|blame|ignore|judge|replace|pity|resent|mock|avoid|doubt|punish|forget|drop|shame|overlook|distrust",
  outcome:
    "ruined|pointless|hopeless|a disaster|a joke|over|wasted|doomed|humiliating|unbearable|a shambles|worthless|rejected|chaos",
  when: "tomorrow|tonight|by spring|at Christmas|in public|under pressure|online|in class|at home|around strangers|on Sunday|in August|at forty|without warning|once more|for years",
  fact: "{person} {act} the {thing}|I did {verb} the {thing} last year|{person} thanked me {place}|Nobody has called me {label}|I had two days to {verb} the {thing}",
  balanced:
    "The {thing} was hard, and I can still {verb} it|{person} may be stressed, and one remark does not make me {label}|I can ask {person} for help with the {thing}",
  feeling:
    "Anxious|Sad|Angry|Ashamed|Guilty|Lonely|Hurt|Frustrated|Afraid|Overwhelmed",
};

// Varied complete entries of about 1.5 KB, oldest first. One thought in five recurs.
export function generateEntries(count: number, seed: number): Entry[] {
  const random = seededRandom(seed);
  const below = (limit: number): number => Math.floor(random() * limit);
  const some = <Item>(most: number, make: (at: number) => Item): Item[] =>
    Array.from({ length: 1 + below(most) }, (_, at) => make(at));
  const hex = (): string =>
    below(2 ** 32)
      .toString(16)
      .padStart(8, "0");
  const newId = (): string =>
    (hex() + hex() + hex() + hex()).replace(
      /(.{8})(.{4})(.{4})(.{4})/,
      "$1-$2-$3-$4-",
    );

  // Picks one of a slot's choices, and fills the slots within it.
  function fill(slot: string): string {
    const choices = PHRASES[slot]?.split("|") ?? [];
    return (choices[below(choices.length)] ?? "").replace(
      /\{(\w+)\}/g,
      (_, inner: string) => fill(inner),
    );
  }
  const sentence = (slot: string): string =>
    fill(slot).replace(/^./, (first) => first.toUpperCase());

  return Array.from({ length: count }, (_, at) => {
    const createdAt = WRITTEN_AT - (count - at) * 6 * HOUR_MS + below(HOUR_MS);
    const situation = some(2, () => sentence("event")).join(" ");
    const feelings = [...new Set(some(3, () => fill("feeling")))];
    const thoughts = some(3, (order) =>
      makeThought(sentence(below(5) === 0 ? "recurring" : "thought"), {
        id: newId(),
        beliefBefore: 50 + below(51),
        isHot: order === 0,
      }),
    );
    return makeEntry({
      id: newId(),
      createdAt,
      updatedAt: createdAt + below(HOUR_MS),
      countsAgainst: "premium",
      rawText: [
        situation,
        ...some(8, () => sentence("detail")),
        `I felt ${feelings.join(" and ").toLowerCase()}.`,
        ...thoughts.map(({ text }) => `${text}.`),
      ].join(" "),
      situation,
      emotions: feelings.map((name) =>
        makeEmotion(name, {
          id: newId(),
          intensityBefore: 40 + below(61),
          intensityAfter: below(70),
        }),
      ),
      thoughts,
      evidenceFor: some(2, () => ({ id: newId(), text: sentence("fact") })),
      evidenceAgainst: some(3, () => ({ id: newId(), text: sentence("fact") })),
      balancedThought: sentence("balanced"),
      balancedBelief: 20 + below(81),
    });
  });
}
