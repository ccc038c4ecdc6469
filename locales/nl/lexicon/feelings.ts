import type { FeelingPatterns } from "@/types/lexicon";

// Words such as "alleen" and "leeg" name a feeling only with "zich voelen".
function felt(words: string): string {
  return `<@feltAs ${words}, ${words} >@feel|en_@word_@feel`;
}

const names = {
  Bang: "bang|banger|doodsbang|angst|angsten|geschrokken|schrok",
  Angstig: "angstig|faalangst",
  Bezorgd: "bezorgd|bezorgdheid|ongerust|zorgen",
  Zenuwachtig: "zenuwachtig|nerveus|zenuwen|bloednerveus",
  Paniekerig: "paniek|paniekerig|panisch",
  Onrustig: "onrustig|onrust|rusteloos|opgejaagd|ongeduldig",
  Gespannen: "gespannen|spanning",
  Gestrest: "gestrest|gestresst|gestressed|stress",
  Overweldigd: "overweldigd|overprikkeld|overbelast|overspannen",
  Verdrietig:
    "verdrietig|verdriet|bedroefd|droevig|ongelukkig|triest|treurig|sip",
  Somber: `somber|somberheid|depressief|depri|neerslachtig|down|terneergeslagen, ${felt("rot|slecht|ellendig|vreselijk|verschrikkelijk|kut|klote|naar")}`,
  Rouw: "rouw|liefdesverdriet|diepbedroefd",
  Gekwetst:
    "gekwetst|kwetst|kwetste|doet_pijn|deed_pijn, <doet|deed_me|doet_me|deed|deed_@degree|doet_@degree pijn",
  Beledigd: "beledigd|gekrenkt",
  Overstuur: "overstuur|van_streek|van_slag",
  Teleurgesteld: "teleurgesteld|teleurstelling|baal|baalde|gebaald|ontgoocheld",
  Moedeloos: "moedeloos|ontmoedigd",
  Hopeloos: `hopeloosheid, ${felt("hopeloos")}`,
  Wanhopig: "wanhopig|wanhoop|radeloos",
  Machteloos: `machteloos*|hulpeloos*|onmacht, ${felt("gevangen")}`,
  Eenzaam: `eenzaam|eenzaamheid, ${felt("alleen|geïsoleerd|verlaten|in_de_steek_gelaten")}`,
  Afgewezen: felt("afgewezen|ongewenst|ongeliefd"),
  Buitengesloten: felt("buitengesloten|genegeerd|onzichtbaar|gepasseerd"),
  Miskend: felt("miskend|ondergewaardeerd|onbegrepen|gebruikt"),
  Verraden: felt("verraden|bedrogen"),
  Leeg: `leegte, ${felt("leeg|verdoofd")}`,
  Boos: "boos|bozer|boosheid|kwaad|woedend|woede|woest|razend|pissig|pisnijdig|laaiend|verontwaardigd",
  Geïrriteerd:
    "geïrriteerd|irritatie|irriteert|irriteerde|geërgerd|ergernis|ergerde|ergert|erger_me|chagrijnig|prikkelbaar",
  Gefrustreerd: "gefrustreerd|frustratie|frustreert|frustreerde|frustrerend",
  Verbitterd: "verbitterd|wrok",
  Walging: "walging|walg|walgde|afkeer",
  Jaloers: "jaloers|jaloezie|afgunst|afgunstig",
  Beschaamd: "beschaamd|schaamte|schaam|schaamde|geschaamd",
  Opgelaten: "opgelaten|gegeneerd|geneerde|geneer",
  Vernederd: "vernederd|vernedering",
  Schuldig: "schuldig|schuldgevoel*",
  Spijt: "spijt|berouw",
  Onzeker: "onzeker|onzekerheid",
  Minderwaardig: felt("minderwaardig|klein"),
  Waardeloos: felt("waardeloos"),
  Kwetsbaar: felt("kwetsbaar|onveilig"),
  Verward: `verward|verwarring|in_de_war, ${felt("verloren")}`,
  Geschokt: "geschokt|in_shock|verbijsterd|ontzet",
  Ongemakkelijk: felt("ongemakkelijk"),
  Uitgeput: `uitgeput|doodmoe|opgebrand|futloos, ${felt("moe")}`,
  Verveeld: "verveeld|verveling|verveel|verveelde",
  Opgelucht: "opgelucht|opluchting",
  Rustig:
    "rustiger|kalmer|ontspannen|gerustgesteld, <ben|was|@feltAs rustig|kalm",
  Hoopvol: "hoopvol|optimistisch",
  Zelfverzekerd: "zelfverzekerd",
  Blij: "blij|vrolijk|blijdschap|enthousiast, <ben|was|@feltAs|@degree gelukkig",
  Tevreden: "tevreden",
  Dankbaar: "dankbaar|dankbaarheid",
  Trots: "trots",
  Berustend: "berustend|berusting|acceptatie",
};

export const feelingWords = {
  // Every word that names a feeling by itself.
  feeling: Object.values(names)
    .flatMap((patterns) => patterns.split(","))
    .filter((pattern) => !/[<>]/.test(pattern))
    .join(),
  feel: "voel|voelde|voelen|voelden|gevoeld",
  feltAs:
    "@feel ik? me @shade? @shade? @shade?, @feeling en? @degree?, @feel ik? me @shade? @word en @degree?",
  feelingAhead: "@shade? @shade? @shade? @feeling",
  feelingVerb:
    "schaam|schaamde|ergert|ergerde|irriteert|irriteerde|frustreert|kwetst|kwetste|baal|baalde|schrok",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    @feelingVerb ~3 niet|nooit, bang|boos ben|was ik niet
    // Wished for, foreseen or set phrases.
    @feeling zijn|worden|te_zijn|te_worden >!@preposition, @would|@will ~3 @feeling, als ik ~2 @feeling, ben ~3 een teleurstelling
    zorgen voor, voor ~2 zorgen, te zorgen, spijt me, geen kwaad, hoofd|buik|rug|knie doet|deed pijn
    ik heb hem|haar|ze|iedereen|@determiner_@word ~2 teleurgesteld|gekwetst|beledigd|vernederd
  `,
  self: `
    ik|we, mijn >@feeling, <!@preposition me >@feelingAhead
    maakt|maakte|maken|doet|deed|@feelingVerb me
  `,
  others: `
    <!@preposition hij|ze|je|hem|iedereen|niemand|iemand|zich
    <!@preposition|@preposition_@determiner @person, ^ @determiner? @word? @word >is|was|waren|heeft|leek|lijkt|werd|keek
  `,
  carriers: `
    @feel, @shade, ben|was|waren|is|heb|had|heeft|werd|word|geworden|geweest|raak|raakte|kreeg|krijg|schoot
    maak|maakt|maakte|gemaakt|doet|deed|me|ons|en|of|het|dat|dit|wat|een|in|de|van|vol|vanbinnen|binnen|dood|kapot|rot
    er|ervan|erover|ervoor|daarvan|daarover|daarvoor|hierdoor|over|tegelijk|op_dat_moment|de_hele_dag|grote|enorme
  `,
};
