import type { ClausePatterns, FramePatterns, Writing } from "@/types/lexicon";

export const writing: Writing = {
  hasOrdinalDots: true,
  abbreviations:
    "např, tzn, tj, tzv, dr, mudr, ing, mgr, prof, hod, cca, popř, resp",
  fillers: `
    ee|eee*|ehm|ehmm|hm|hmm*|mmm*|éé*|em|eh|jakoby
    ^ no $, ^ víš $, ^ jako $, ^ no prostě|jako|takže, no >a|prostě, <ehm|eee* no|jako
  `,
  // Spoken forms, and short words as typed without accents.
  spellings: {
    sem: "jsem",
    sme: "jsme",
    nejsu: "nejsem",
    bysem: "bych",
    me: "mě",
    uz: "už",
    muj: "můj",
    ted: "teď",
    sef: "šéf",
    mam: "mám",
    ma: "má",
    ja: "já",
    mel: "měl",
    rad: "rád",
    sam: "sám",
    vim: "vím",
    zda: "zdá",
    porád: "pořád",
    vždyky: "vždycky",
  },
};

export const clauses: ClausePatterns = {
  starts: `
    // Subjects are dropped, so a clause begins at its verb or at the small words before it.
    <!@leadRun|jsem|jsme|bych|jsem_@clitic|by|se|si @theirVerb
    <!@openingRun @myVerb
    <!@leadRun|@preposition @opening @inner? @inner? @inner? @inner? @finite|@negated
    <!@leadRun|@preposition @subject @clitic|@adverb|to|nic|všechno? @clitic|@adverb|to? @clitic|@adverb|to? @theirVerb|@negated
    <!@leadRun|@preposition @possessive @any @inner? @inner? @theirVerb
    <!@leadRun|@preposition|jsem|jsme|bych|se|si @negated, <@feeling @subject|@adverb
    // "Jsem" is a verb of its own before an adjective, and otherwise part of the past tense.
    <!@opening|že|byl|byla|nebyl|nebyla|cítil|cítila jsem @adverb? z_toho|na_@any? @degree? @degree? @verdict|@feeling|@graded
    <@time|@person určitě|asi|nejspíš|nikdo|všichni >@inner|@present
    // A clitic stands second, so the phrase before it begins the clause.
    <!@leadRun @preposition @any jsem|jsme|se|mi|mě @inner? @inner? @past
    @time jsem|jsme, <@verdict_@person @opening|@finite, <!@adverb|@time|že mám @degree? strach|obavy|úzkost|vztek|výčitky
    ale|protože|takže|jenže|proto|co_když|kéž|kéž_by, když
    a @degree? @degree? @feeling
  `,
  dependents: `
    že|aby|abych|jestli|pokud|kdyby|kdybych|ačkoli|i_když|přestože|dokud|jako_by|jako_bych
    @preposition? který|která|které|kteří|kterého|kterou|kterým|kterej
    <@fear ze
  `,
  joiners: "a|ale|protože|takže|jenže|proto|tak|no|že, <@fear ze",
  keepTogether: `
    // A word before a comma does not belong to the verb after it.
    @any @lead @clitic? $, @verdict|@graded >@person
    vím|nevím|ví|chápu|nechápu|znamená|zjistil*_jsem|jasné že|co|jak|jestli|proč
    a? co když, když|než, všechno co|na_co, to @be, @be to, cítím|cítil*|připadám|připadal* jsem? se|si @degree? jako
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    myslím|cítím|tuším|pochybuju|pochybuji|předpokládám|věřím|doufám si? že|ze, si myslím že|ze
    zdá|zdálo se mi že|ze, přijde|připadá|přišlo|připadalo mi že|ze|jako, mám|měl*_jsem|jsem_měl* takový? pocit|dojem že|ze|jako
    cítím|cítil*|připadám|připadal* jsem? se|si @degree? jako, se|si cítím|cítil*|připadám|připadal* @degree? jako
    připadám|připadal* jsem? si @degree? @harsh, jsem si? jist*|přesvědčen* že|ze, přemýšlím jestli, škoda že|ze
  `,
  leadIns: `
    pomyslel*|myslel*|řekl*|říkal* jsem si že|ze?, @time|pořád? jsem si pomyslel*|myslel*|řekl*|říkal* že|ze?
    říkám si že|ze?, pořád si říkám že|ze?, napadlo|napadá mě že|ze?, @time mě napadlo že|ze?
    hlavou mi proběhlo|blesklo|běželo|prolétlo že|ze?, blesklo|proběhlo|problesklo|běželo|běží mi hlavou že|ze?
    moje? první myšlenka byla že|ze?, myslel|myslela jsem že|ze
  `,
  speechOpeners: `
    @said ~4 že|ať|abych|jestli, @said mi? ze >jsem|nejsem|to, nazval* mě, mě nazval*, nadával*|vynadal* mi do
  `,
};
