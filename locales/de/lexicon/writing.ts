import type { Writing } from "@/types/lexicon";

// Speech drops the ending after "ich": "ich hab", "ich glaub".
const CLIPPED =
  "hab werd würd hätt wär könnt glaub denk fühl schaff mach find krieg komm brauch versteh seh geh schäm freu hass";
const WITH_ES = "geht gibt hat war wird ich klappt bringt wenn";

export const writing: Writing = {
  hasOrdinalDots: true,
  abbreviations:
    "z.b, d.h, u.a, bzw, ca, dr, prof, hr, fr, nr, evtl, ggf, vllt, eig, wg, std, inkl, mind",
  fillers:
    "äh|ähm|ähh|ähmm|öh|öhm|ehm|hm|hmm|hmmm|mhm, ^ naja|na_ja|tja $, ^ weißt du $",
  spellings: {
    ...Object.fromEntries([
      ...CLIPPED.split(" ").map((verb) => [verb, `${verb}e`]),
      ...WITH_ES.split(" ").flatMap((word) => [
        [`${word}'s`, `${word} es`],
        [`${word}s`, `${word} es`],
      ]),
    ]),
    habs: "habe es",
    "hab's": "habe es",
    schaffs: "schaffe es",
    "schaff's": "schaffe es",
    nix: "nichts",
    nich: "nicht",
    is: "ist",
    ne: "eine",
    nen: "einen",
    grad: "gerade",
    vllt: "vielleicht",
    fuer: "für",
    ueber: "über",
    fuehle: "fühle",
    gefuehlt: "gefühlt",
    wuetend: "wütend",
    enttaeuscht: "enttäuscht",
    wuerde: "würde",
    haette: "hätte",
    waere: "wäre",
    koennte: "könnte",
  },
};
