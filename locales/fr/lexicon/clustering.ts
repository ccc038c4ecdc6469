import { stemmer } from "@orama/stemmers/french";

import type { ClusteringRules } from "@/types/lexicon";

// Accents go first, so that both ways of typing agree. The stemmer then misses some
// feminine and participle endings, which are trimmed here.
function stem(word: string): string {
  const bare = word.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  const stemmed = stemmer(bare.replace(/(..)ees?$/, "$1e"));
  return stemmed.replace(/(..)(?:er|e)$/, "$1").replace(/([lnst])\1$/, "$1");
}

export const clustering: ClusteringRules = {
  stopWords: `
    je|me|moi|le|la|les|un|une|des|de|du|à|au|en|y|et|que|ce|ça|ne|se|mon|ma|mes|mais
    suis|est|sont|être|étais|était|serai|sera|ai|a|ont|vais|va|vont
    très|tellement|si|vraiment|complètement|totalement|trop|super|juste|encore|sûrement|forcément|franchement|décidément|vrai|vraie|de_toute_façon
    ^ je pense|crois|trouve|sais que, ai le impression, me sens comme?, gros|grosse >@insult|nul|nulle
  `,
  // The stemmer cannot join forms whose stems differ.
  synonyms: {
    tous: "tout le monde",
    bête: "stupide|idiot|idiote|con|conne|débile",
    rate: "foire|foiré|loupe|loupé",
    parent: "<mauvais*|bon|bonne mère|père|maman|papa",
    beau: "belle",
    fou: "folle",
    vieux: "vieille",
    menteur: "menteuse",
    naïf: "naïve",
    moche: "laid|laide",
    arrive: "arriverai|arriver",
  },
  stem,
};
