import type { ClusteringRules } from "@/types/lexicon";

const WITHOUT = /^(.{2,}?s)[iu]z/;
const TENSE =
  /^(.{2,}?)(?:m[iu]yo|[iu]?yor|m[ae]y[ae]c[ae][kg]|y?[ae]c[ae][kg]|m[ae]d[iu]|m[ae]z|(?:[ae]m[ae]m)$).*/;
const ENDING =
  /^(.{3,}?)(?:l[ae]r|[dt][iu][mk]?|y?[iu]m|[iu]n|[dt][ae]n|y?[aeiu])$/;
const HARD_FORMS: Record<string, string> = { b: "p", d: "t", g: "k" };

// The stock stemmer cuts "iyi" to "i", parts "hata" from "hatalar" and needs accents.
function stem(word: string): string {
  let rest = word
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|'.*/g, "")
    .replace(/ı/g, "i");
  // "Başarısız" must stay apart from "başarılı".
  const lacking = WITHOUT.exec(rest);
  if (lacking) return `${lacking[1]}iz`;
  rest = rest.replace(TENSE, "$1");
  while (ENDING.test(rest)) rest = rest.replace(ENDING, "$1");
  return rest.replace(/[bdg]$/, (letter) => HARD_FORMS[letter] ?? letter);
}

export const clustering: ClusteringRules = {
  stopWords: `
    ben|benim|bir|bu|bunu|ve|ama|de|da|ki|ya|işte|zaten|yine|artık|bile|biri|biriyim|tekiyim|insanım, @degree, @guess
    kendimi, gibi? hissediyorum|hissettim, gibi geliyor
  `,
  synonyms: {
    kimse: "hiç kimse",
    hep: "her_zaman|sürekli|daima",
    asla: "hiçbir zaman",
    // As one word each, so that they do not outweigh the verb.
    herşey: "her şey*",
    hiçbirşey: "hiçbir şey*",
    aptal: "aptal*|salak*|salağ*|gerizekalı*|geri_zekalı*",
    mahvet: "mahvet*|mahved*|batır*|berbat_et*|berbat_ed*",
  },
  stem,
};
