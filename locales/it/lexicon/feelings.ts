import type { FeelingPatterns } from "@/types/lexicon";

// Words such as "solo" and "persa" name a feeling only after "sentirsi".
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// Participles such as "deluso" tell of an act after "avere": "ho deluso tutti".
function notDone(words: string): string {
  return `<!ho|abbiamo|avevo|aver ${words}`;
}

// The chips are nouns, which assume no gender.
const names = {
  Ansia: "ansia|ansios*|nodo_allo_stomaco|nodo_in_gola",
  Angoscia: "angoscia|angosciat*",
  Preoccupazione:
    "preoccupazione|preoccupat*, <mi preoccupa|preoccupo|preoccupavo",
  Nervosismo: "nervos*|innervos*|nervi",
  Paura:
    "paura|timore|terrore|spavento|spaventat*|impaurit*|terrorizzat*|spaventa|terrorizza|temo|fifa",
  Panico: "panico",
  Stress: `stress|stressat*|stressa|sotto_pressione, ${felt("teso|tesa")}`,
  Sovraccarico: `sopraffatt*|sovraccaric*|oberat*, ${felt("schiacciat*|soffocare")}`,
  Tristezza: `triste|tristi|tristezza|tristissim*|rattrist*|infelice|giù_di_morale|voglia_di_piangere|magone, <@feltAs|sono|ero|un_po giù`,
  Depressione: "depress*",
  Malessere: `malessere, ${felt("male|malissimo|uno_schifo")}, <sto|stavo|stat*|stare male|malissimo`,
  Dispiacere:
    "dispiaciut*|dispiacere|amareggiat*|amarezza, <rimast* male|malissimo",
  Disperazione: "disperat*|disperazione|senza_speranza",
  Strazio:
    "devastat*|a_pezzi|affrant*|cuore_spezzato, <sono|ero|@feltAs distrutt*",
  Lutto: "in_lutto",
  Dolore: `addolorat*, ${felt("ferit*|dolore")}, <mi_ha ferit*`,
  Delusione: `${notDone("deluso|delusa|delusissim*")}, <!una delusione`,
  Sconforto: `sconfort*|scoraggiat*|demoralizzat*|demotivat*|abbattut*|avvilit*, ${felt("sconfitt*")}`,
  Impotenza: "impotenza|impotente|indifes*",
  Oppressione: felt("in_trappola|intrappolat*|bloccat*|oppress*"),
  Solitudine: `solitudine, <@feltAs solo|sola|isolat* >!un|una|uno`,
  Rifiuto: felt("rifiutat*|respint*"),
  Abbandono: felt("abbandonat*"),
  Esclusione: felt(
    "esclus*|ignorat*|invisibile|mess*_da_parte|fuori_posto|tagliat*_fuori",
  ),
  Svalutazione: felt("svalutat*|sminuit*|trascurat*|usat*|sfruttat*"),
  Tradimento: felt("tradit*|ingannat*|pres*_in_giro"),
  Vuoto: felt("vuoto|vuota|un_vuoto|svuotat*"),
  Apatia: "apatia|apatic*|senza_voglia_di_niente",
  Rabbia:
    "rabbia|arrabbi*|furios*|infuriat*|furibond*|incazz*|collera|indignat*|imbestial*",
  Irritazione:
    "irritat*|irritazione|irrita|infastidit*|fastidio|seccat*|scocciat*|stufo|stufa",
  Frustrazione: "frustrazione|frustrat*|frustra|esasperat*",
  Rancore: "rancore|risentimento|risentit*",
  Offesa: notDone("offeso|offesa"),
  Disgusto: "disgusto|disgustat*|schifat*|ribrezzo",
  Gelosia: "gelos*",
  Invidia: "invidia|invidios*",
  Vergogna: "vergogno|vergognat*|vergognavo|vergognare, <!una vergogna",
  Imbarazzo: "imbarazzo|imbarazzat*",
  Umiliazione: `umiliazione|mortificat*, ${notDone("umiliat*")}`,
  "Senso di colpa":
    "in_colpa|senso_di_colpa|sensi_di_colpa, <@feltAs colpevole",
  Rimorso: "rimorso|rimorsi|rimpianto|pentit*|pento",
  Insicurezza: "insicur*",
  Inadeguatezza: `inadeguatezza, ${felt("inadeguat*|inferiore|inutile|incapace|insignificante")}`,
  Vulnerabilità: felt("vulnerabile|espost*|fragile"),
  Confusione: `disorientat*|smarrit*|in_confusione, ${notDone("confuso|confusa")}, ${felt("perso|persa")}`,
  Turbamento: "sconvolt*|scioccat*|turbat*|sotto_shock|scosso|scossa",
  Disagio: "disagio",
  Agitazione: "agitat*|agitazione|agito|irrequiet*|inquiet*|impaziente",
  Stanchezza: `esaust*|sfinit*|stremat*|stanchezza, ${felt("stanc*|esaurit*")}`,
  Noia: "noia|annoiat*|annoio",
  Nostalgia: "nostalgia|malinconi*",
  Sollievo: "sollievo, <sono|ero|@feltAs sollevat*",
  Calma:
    "serenità, <sono|ero|più|@feltAs calmo|calma|tranquill*|seren*|rilassat*|in_pace",
  Speranza: `speranzos*|ottimista, ${felt("speranza")}`,
  Gioia: "gioia|felice|felicissim*|contento|contenta|felicità|allegr*",
  Entusiasmo: "entusias*|emozionat*",
  Gratitudine: "gratitudine|grato|grata|riconoscente",
  Orgoglio: "orgoglio|orgoglios*|fiero",
  Fiducia: `fiducios*, ${felt("sicur*_di_me")}`,
  Accettazione: felt("accettazione"),
};

export const feelingWords = {
  // The commonest feelings, for the patterns that follow a list of them.
  feeling: `
    triste|tristezza|ansia|ansios*|nervos*|paura|rabbia|vergogna|colpa|arrabbiat*|furios*|frustra*|imbarazzo|panico|agitat*|gelos*
    umiliat*|ferit*|solo|sola|preoccupat*|spaventat*|delus*|felice|male|stanc*|vuota|vuoto|rifiutat*|esclus*|vergogno|stressat*|giù
  `,
  feel: "sento|sentivo|sentito|sentita|sentire|sentirmi|sentendo|provo|provato|provavo",
  feltAs:
    "@feel @degree? @degree?, @feel @degree? in? @feeling @feeling? e|ed? @degree?",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Wished for, foreseen or set phrases.
    voglio|vorrei|dovrei|per|posso essere|sentirmi @degree? @feeling|content*, sarò|sarei @adverb? @degree? @feeling
    film|canzone|storia|notizia|finale|faccia @degree? triste|felice, sistema nervoso, da paura, do|dare fastidio
  `,
  self: `
    io|mi|sono|ero|sto|stavo|sento|sentivo|provo|provavo|ho|avevo|siamo|me, mia >@feeling
    mi ha|hanno|è|era|sta, che >@feeling
  `,
  others: `
    <!@preposition lui|lei|loro|@everyone, si|ti|gli|è|era|erano|sei|ha|hanno|aveva|sta|stava|sembra|sembrava, suo|sua >@feeling
    @person >@thirdGroup, loro|tutti|@person si? sono, si sono, ho visto|fatto @determiners? @person, lo ho vist*|fatt*
  `,
  carriers: `
    @feel, @degree, @adverb, @time, stat*|avuto|rimast*|andat*|entrat*|venut*|viene|salit*|sale|preso|presa|prende|mette|messo|fa|fatto|fatta|dà|dato|rende|reso|ci
    e|ed|o|di|in|a|nel|con|un|una|uno|il|la|lo|che|questo|questa_cosa|per_questo|dentro|addosso|tutto_il_giorno|ora|adesso|dopo|poi|allora
    gran|grande|forte|enorme|tremend*|terribile|attacco|crisi|pien*|mort*|da_morire|stess*|senso|moltissimo|un_sacco|tipo
  `,
};
