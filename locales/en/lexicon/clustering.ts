import { stemmer } from "@orama/stemmers/english";

import type { ClusteringRules } from "@/types/lexicon";

export const clustering: ClusteringRules = {
  stopWords: `
    i|a|an|the|am|is|are|was|were|be|been|being|do|does|did|have|has|had|will|would|shall|to|of|at|and|that
    going to, so|very|really|just|such|quite|totally|completely|absolutely|utterly|extremely|truly|simply
    actually|honestly|literally|even|probably|definitely|obviously|clearly|maybe|fucking|damn
    complete|total|absolute|utter|huge >@insult|@poor
    ^ i think|guess|bet|know|believe >@anySubject|@determiner
    i|it? feel|feels|felt like|as_if, ^ i feel, ^ but
  `,
  synonyms: {
    nobody: "no one",
    everyone: "everybody",
    anyone: "anybody",
    someone: "somebody",
    "not ever": "never",
    "can not": "unable to, not able to",
    can: "could, able to",
    mess: "screw*|fuck|fucked >up|@word|everything|it",
    stupid: "dumb",
    think: "thought",
    do: "do >anything|nothing|this|it|everything",
  },
  stem: stemmer,
};
