import { stemmer } from "@orama/stemmers/english";

import type { ClusteringRules } from "@/types/lexicon";

export const clustering: ClusteringRules = {
  stopWords: `
    i|a|an|the|am|is|are|was|were|be|been|being|do|does|did|have|has|had|will|would|shall|can|could
    going to, able to, get|got >@participle, to|of|at|about|and|that, my >@person, ^ but
    so|very|really|just|such|quite|totally|completely|absolutely|utterly|extremely|truly|simply
    actually|honestly|literally|even|probably|definitely|obviously|clearly|maybe|fucking|damn
    complete|total|absolute|utter|huge >@insult|@poor, all >my|his|her|their
    ^ i think|guess|bet|know|believe >@anySubject|@determiner
    i|it? feel|feels|felt like|as_if, ^ i feel
  `,
  synonyms: {
    nobody: "no one",
    everyone: "everybody",
    anyone: "anybody",
    someone: "somebody",
    "not ever": "never",
    not: "unable to",
    it: "this",
    do: "do >anything|nothing|this|it|everything",
    think: "thought",
    mess: "screw|screws|screwed|fuck|fucked >up|everything|it|things",
    stupid: "dumb",
    bad: "terrible|horrible|awful",
    mother: "mom|mum",
    father: "dad",
  },
  stem: stemmer,
};
