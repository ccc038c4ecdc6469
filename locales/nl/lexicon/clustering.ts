import { stemmer } from "@orama/stemmers/dutch";

import type { ClusteringRules } from "@/types/lexicon";

// The stemmer leaves the -t of "denkt" beside "denken".
function stem(word: string): string {
  return stemmer(
    word.replace(/(.{2}[^aeiou])t$/, "$1").replace(/(.{2}[^aeiou])ten$/, "$1"),
  );
}

export const clustering: ClusteringRules = {
  stopWords: `
    ik|de|het|een|dat|dit|er|en|maar|te|om|ben|bent|is|zijn|was|waren|heb|heeft|hebben|had|zal|zullen|zou|ga|gaat|gaan|word|wordt|worden
    zo|heel|erg|echt|gewoon|toch|wel|ook|nog|nou|nu|weer|even|eens|helemaal|totaal|totale|compleet|complete|ontzettend|enorm|enorme|eigenlijk|sowieso|zeker|@guess
    ^ ik denk|geloof|weet|vrees, ik heb het gevoel|idee, ik ben bang >dat, ik voel me als?, volgens me
  `,
  synonyms: {
    niet: "geen",
    "niet ooit": "nooit",
    altijd: "steeds|constant, elke|iedere keer",
    dom: "stom|stomme|domme",
    mislukkeling: "mislukking|loser",
    verpest:
      "verpesten|verknal|verknald|verknallen|verpruts|verprutst|verkloot",
    fout: "verkeerd",
    leuk: "aardig",
    doe: "doet|doen|gedaan",
    kan: "kunnen|kun|kunt",
    mag: "mogen",
    houd: "hou",
  },
  stem,
};
