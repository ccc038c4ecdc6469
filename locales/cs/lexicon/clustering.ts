import type { ClusteringRules } from "@/types/lexicon";

// Written without accents, which are dropped first so that both ways of typing agree.
const VERB_ENDING = /(?:(?:ova|[aeiu])?l[aoiy]?|(?:ova|[aei])t|uj[eiu]|aji)$/;
const OTHER_ENDING =
  /(?:[eiy]ho|[eiy]mu|[aeiy]mi|[aeiy]ch|ov[ei]|ou|ej|[aeiy]m|[aeiouy])$/;
const MIN_STEM_LENGTH = 3;

// Strips one ending of gender, case, person or tense.
function stem(word: string): string {
  const bare = word.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  for (const ending of [VERB_ENDING, OTHER_ENDING]) {
    const stripped = bare.replace(ending, "");
    if (stripped !== bare && stripped.length >= MIN_STEM_LENGTH)
      return stripped;
  }
  return bare;
}

export const clustering: ClusteringRules = {
  stopWords: `
    já|jsem|je|jsou|být|byl|byla|bylo|budu|bude|budou|to|tohle|ten|ta|se|si|a|i|že|ze|s|v|na|o|ale|no|mě|mi|mně|mnou
    @degree, už|zase|znovu|asi|určitě|stejně|přece|vůbec|ani|taky|sakra|můj|moje|moji|mou
    ^ myslím|cítím|vím si? že, mám pocit že?, zdá se mi, přijde mi, cítím se jako?, připadám si jako?
  `,
  // The stemmer cannot join forms whose stems differ.
  synonyms: {
    vždy: "vždycky|pokaždé",
    pořád: "furt|neustále|stále",
    všechno: "vše",
    nemůžu: "nemohu",
    nezvládnu: "nezvládám|nedám",
    zkazím: "pokazím|kazím|zkazil|zkazila|pokazil|pokazila",
    hloupý: "blbý|blbá|blbej|pitom*",
    blbec: "blbka",
    idiot: "idiot*",
    podvodník: "podvodni*|podvodní*",
    rodič: "<špatn*|hrozn*|dobr*|neschopn* matka|máma|otec|táta",
    ničemu: "k ničemu, na nic, nanic",
    dost: "dostatečně, <nejsem dost",
    nikdo: "nikoho|nikomu",
  },
  stem,
};
