import type { ClusteringRules } from "@/types/lexicon";

// Written without accents, which are dropped first so that both ways of typing agree.
const VERB_ENDING =
  /(?:[aeiy]?l(?:a?bym|[ae]m|ismy|ysmy|[aoiy])?|[aeiy]c|[ae]ja|esz|isz|ysz)$/;
const OTHER_ENDING =
  /(?:i?ego|i?emu|[iy]mi|ami|ach|[iy]ch|owie|owi|i?ej|i?[aeoy]m|im|ow|i?[aeiouy])$/;
const MIN_STEM_LENGTH = 3;

// Strips one ending of gender, case, person or tense.
function stem(word: string): string {
  const bare = word
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ł/g, "l");
  for (const ending of [VERB_ENDING, OTHER_ENDING]) {
    const stripped = bare.replace(ending, "");
    if (stripped !== bare && stripped.length >= MIN_STEM_LENGTH)
      return stripped;
  }
  return bare;
}

export const clustering: ClusteringRules = {
  stopWords: `
    ja|jestem|jest|są|być|był|była|było|byłam|byłem|będę|będzie|będą|to|tego|ten|ta|się|sobie|i|a|że|ze|z|w|na|o|ale|no|mnie|mi|mną
    @degree, już|znowu|znów|chyba|pewnie|na_pewno|przecież|w_ogóle|wcale|i_tak|nawet|też|tylko|kurwa|mój|moja|moje|moi|zwykł*
    ^ myślę|czuję|uważam|wiem że, wydaje mi się, mam wrażenie, czuję się jak?, ze mnie
  `,
  // The stemmer cannot join forms whose stems differ.
  synonyms: {
    idiota: "idiot*",
    nieudacznik: "nieudaczni*",
    kretyn: "kretyn*",
    debil: "debil*",
    oszust: "oszust*",
    egoista: "egoist*",
    frajer: "frajer*",
    powinnam: "powinienem",
    zły: "zła|złym|złą|złe",
    rodzic:
      "<zł*|okropn*|beznadziejn*|dobr*|fataln* matką|ojcem|mamą|tatą|rodzicem",
    umiem: "potrafię",
    dość: "wystarczająco|dostatecznie|dosyć, <nie_jestem dość",
    psuję: "zepsuję|zepsuł*m|psuł*m",
    "dam rady": "daję rady, poradzę|radzę",
    nikt: "nikogo|nikomu",
    wart: "warta|warty",
  },
  stem,
};
