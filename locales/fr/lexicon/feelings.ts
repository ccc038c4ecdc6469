import type { FeelingPatterns } from "@/types/lexicon";

// Gives adjectives in both genders: "déçu" is déçu and déçue.
function both(words: string): string {
  return words.replace(/[^|]+/g, (word) =>
    word.endsWith("eux")
      ? `${word}|${word.slice(0, -1)}se`
      : `${word}|${word}e`,
  );
}

// Words such as "perdue" name a feeling only after "je suis" or "je me sens".
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// Words such as "rejetée" also tell of events, unless the verb is "se sentir".
function onlyFelt(words: string): string {
  return `<@onlyFeltAs ${words}`;
}

const names = {
  Anxiété: `anxiété|${both("anxieux")}`,
  Angoisse: `angoisse|angoisses|angoissait|${both("angoissé")}, boule au ventre`,
  Inquiétude: `inquiétude|inquiet|inquiète|inquiétais|${both("inquiété|préoccupé|soucieux")}, du souci`,
  Nervosité: `nervosité|trac|fébrile|${both("nerveux")}`,
  Peur: `peur|crainte|crains|trouille|frousse|flippe|terreur|terrifie|${both("effrayé|terrifié|terrorisé|apeuré|flippé")}`,
  Panique: `panique|paniquer|paniquais|${both("paniqué|affolé")}`,
  Stress: `stress|stresse|stressais|stresser|${both("stressé")}, ${felt(`${both("tendu")}|sous_pression`)}`,
  Surmenage: `${both("débordé|submergé|surmené")}, ${felt(both("dépassé"))}`,
  Tristesse: `triste|tristesse|attriste|chagrin|${both("malheureux|attristé")}, envie de pleurer`,
  Déprime: `déprime|cafard|${both("déprimé|abattu")}, moral à zéro, pas le moral, ${onlyFelt("mal >!à")}`,
  Détresse: `détresse|${both("effondré|anéanti|dévasté|bouleversé")}, cœur|coeur brisé`,
  Peine: `${both("peiné")}, de la peine, ${felt(both("blessé"))}, me blesse, ça me a? fait @degree? mal`,
  Déception: `${both("déçu")}|déçoit, <de_la|une_grosse|quelle|@feel_une déception`,
  Découragement: `découragement|décourage|${both("découragé|démoralisé|démotivé")}`,
  Désespoir: `désespoir|désespère|${both("désespéré")}`,
  Impuissance: `impuissance|${both("impuissant|démuni|désemparé")}, ${onlyFelt(both("piégé|coincé"))}`,
  Solitude: `solitude, ${onlyFelt(both("seul|isolé"))}`,
  Rejet: onlyFelt(`${both("rejeté|abandonné|délaissé")}|mal_aimé*`),
  Exclusion: onlyFelt(
    `${both("exclu|ignoré")}|invisible|à_l'écart|mis*_à_l'écart|mis*_de_côté`,
  ),
  Incompréhension: `incompréhension|${both("incompris")}`,
  Injustice: "sentiment de injustice",
  Trahison: onlyFelt(both("trahi|trompé|utilisé")),
  Vide: onlyFelt("vide|un_vide|un_grand_vide"),
  Colère: `colère|rage|enrage|fureur|énerve|énervait|vénère|${both("furieux|énervé|fâché|révolté|indigné|enragé")}, hors de moi, la haine`,
  Agacement: `agacement|irritation|agace|irrite|saoule|soûle|gonfle|${both("agacé|irrité|exaspéré|contrarié|saoulé|soûlé")}, en ai @degree? marre|ras_le_bol`,
  Frustration: `frustration|frustre|${both("frustré")}`,
  Rancœur: `rancœur|rancoeur|rancune|amertume|amer|amère|${both("vexé|offensé")}, lui|leur en veux`,
  Dégoût: `dégoût|écœure|${both("dégoûté|écœuré|écoeuré")}`,
  Jalousie: "jalousie|jaloux|jalouse",
  Envie: both("envieux"),
  Honte: `honte, ${felt(both("honteux"))}`,
  Gêne: `gêne|embarras|${both("gêné|embarrassé")}, mal à le aise`,
  Humiliation: `humiliation|${both("humilié|rabaissé")}`,
  Culpabilité: `culpabilité|culpabilise|culpabilisé|culpabilisais, ${onlyFelt("coupable|fautif|fautive")}, me en veux|voulais|suis_voulu`,
  Regret: "regret|regrets|regrette|remords",
  Insécurité: `insécurité|vulnérable, ${onlyFelt("fragile")}`,
  Infériorité: onlyFelt(both("inférieur|dévalorisé")),
  Confusion: `confusion|${both("confus|déboussolé|désorienté")}, ${felt(both("perdu|paumé"))}`,
  Choc: `${both("choqué|sidéré|abasourdi")}, sous le choc`,
  Épuisement: `épuisement|fatigue|épuise|${both("épuisé|fatigué|crevé|lessivé|exténué")}, ${felt(`${both("vidé")}|à_bout`)}`,
  Lassitude: `lassitude|lasse|${both("lassé|blasé")}`,
  Ennui: "me ennuie|ennuyais",
  Nostalgie: "nostalgie|nostalgique",
  Soulagement: `soulagement|${both("soulagé|rassuré")}`,
  Calme: `sérénité|${both("apaisé|serein")}, ${felt(`calme|plus_calme|${both("détendu")}`)}`,
  Espoir: "optimiste, plein|pleine de espoir, ai|repris|reprends bon? espoir",
  Joie: `joie|${both("heureux|content|ravi|joyeux")}`,
  Enthousiasme: `enthousiasme|enthousiaste|hâte|${both("excité")}`,
  Gratitude: `gratitude|${both("reconnaissant")}`,
  Fierté: "fierté|fier|fière",
  Confiance: `${both("confiant")}, ${felt("en_confiance")}`,
  Acceptation: `acceptation, ${felt("en_paix")}`,
};

export const feelingWords = {
  // The commonest feelings, for the patterns that find where a list goes on.
  feeling: `
    triste|peur|honte|colère|coupable|inquiet|inquiète|jaloux|jalouse|seul|seule|vide
    ${both("anxieux|angoissé|stressé|déçu|énervé|furieux|frustré|blessé|humilié|gêné|épuisé|agacé|heureux|rejeté|découragé|fatigué|vexé")}
  `,
  fear: "peur|crainte|crains|craignais|trouille|angoisse|inquiet|inquiète|terrifié*|angoissé*|paniqué*|à_l'idée",
  feel: "sens|sentais|senti|sentie|sentir|ressens|ressentais|ressenti|éprouve|éprouvé",
  onlyFeltAs: "@feel @adverb? @degree? @degree?, @feeling et? @degree?",
  feltAs:
    "@onlyFeltAs, je_suis|étais|été|me_a|me_ont @adverb? @degree? @degree?",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Wished for, foreseen or set phrases.
    être|serai|serais|sera @aside? @degree? @feeling|content*|fier|fière, avoir|aurai|aurais @degree? peur|honte
    film|histoire|chanson|nouvelle triste, de peur que|de, un|une @degree? triste @any, ai @adverb? déçu|énervé|vexé|gêné|humilié|choqué, fais honte|peur
  `,
  self: "je|me|moi|ma_colère|ma_peur|ma_honte|ma_tristesse|mon_angoisse|mon_anxiété|mon_stress",
  others: `
    il|elle|ils|elles|tu|sa|son, @indefinite, @person @clitic? @finite, ça le|la|les|lui, @preposition moi
    @any >était|semblait|étaient
  `,
  carriers: `
    @feel, @degree, @adverb, suis|étais|été|ai|avais|eu|est|était|a|ça|ce|et|en|de|du|le|la|un|une|grand*|énorme|profond*|beaucoup|tant|mort|morte
    fait|rend|rendu|rendue|met|mis|mise|commencé_à|crise|bouffée|sentiment|pris|prise|envahi*|à_la_fois|sur_le_coup|sur_le_moment|toute_la_journée|quel|quelle
  `,
};
