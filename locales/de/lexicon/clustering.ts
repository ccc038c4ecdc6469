import { stemmer } from "@orama/stemmers/german";

import type { ClusteringRules } from "@/types/lexicon";

// "Versagerin" is "Versager". The stemmer also leaves the -t of "hasst" beside "hassen".
function stem(word: string): string {
  const neutral = word.replace(/(.{4})in(nen)?$/, "$1");
  return stemmer(neutral).replace(/(.{3})t$/, "$1");
}

export const clustering: ClusteringRules = {
  stopWords: `
    ich|der|die|das|den|dem|ein|eine|einen|einem|einer|es|dass|und|aber|zu|für
    bin|bist|ist|sind|sei|sein|war|waren|habe|hat|haben|hatte|werde|wird|werden|würde
    so|sehr|total*|völlig*|voll|ganz|echt|wirklich|einfach|doch|ja|halt|eben|eh|sowieso|wohl|mal|nur|auch|gar|überhaupt|absolut*|komplett*
    eigentlich|irgendwie|jetzt|schon|wieder|verdammt*|solch*|@guess
    ^ ich glaube|denke|finde|weiß|fürchte, ich habe das gefühl, ich habe angst >dass, ich fühle mich wie?
  `,
  synonyms: {
    niemand: "keiner|niemanden|niemandem, kein mensch",
    alle: "jeder",
    // Kept apart from "alle", which has the same stem.
    allesamt: "alles",
    "nicht je": "nie|niemals",
    // As an object, so that "ich hasse sie" is not "sie hasst mich".
    ihr: "<ich|ich_@first sie",
    immer: "ständig|dauernd, jedes mal",
    nicht: "kein|keine|keinen",
    dumm: "blöd|doof|dämlich|bescheuert",
    versager: "loser|verlierer*|niete",
    mag: "mögen",
    kann: "können",
    hält: "halten",
    vermasseln:
      "vermassle|vermassele|vermasselt|versaue|versaut|verbocke|verbockt|verkacke|verkackt",
    machen: "gemacht",
    mein: "meine|meinen|meinem|meiner",
  },
  stem,
};
