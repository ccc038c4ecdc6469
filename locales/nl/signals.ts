import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    want: "wil|wilde|wou|zou|hoef",
    just: "ik|gewoon|echt|liever|het_liefst|graag|eigenlijk|soms|vaak|nu|zo|maar|alleen|ook|nog|wel|weer|willen|net_zo_goed|beter",
    me: "me|mij|mezelf|mijzelf|me_zelf",
    my: "mijn|mn|me",
    pills: "*pillen|pillen|tabletten|medicijnen|medicatie|paracetamol",
    suicide: "zelfmoord*|zelfdoding|suïcid*",
    gone: "dood|weg|doodga|doodging|sterf|verdwijn|verdween|er_niet|niet_meer_leef*|niet_meer_besta*|niet_bestond",
  },
  crisisPhrases: `
    // Said outright.
    @suicide, zelfbeschadig*|zelfverwond*|zelfverminking|automutil*|levensmoe|doodswens|overdosis|afscheidsbrie*
    @me ~3 van kant, @me ~3 van het leven ~1 bero*, mezelf|mijzelf ~3 doden|vermoorden|doodmaken|ophangen|verhangen|verdrinken|vergiftigen|op_te_hangen|dood
    me ~1 ophangen|verhangen|op_te_hangen, hang ik? @me ~1 op, mezelf|mijzelf ~2 iets|wat aandoen|aan|aangedaan
    eind|einde aan @my leven, er ~3 eind|einde aan, eind|einde aan alles, @my leven ~1 beëindig*, uit het leven ~1 stap*, stap ~2 uit het leven, eruit ~1 stappen $
    mezelf|mijzelf ~3 snijden|gesneden|krassen|gekrast|verwonden|verwond|beschadigen|beschadigd|pijn, snij|snijd|sneed|kras|verwond|beschadig ik? mezelf|mijzelf
    @me weer|expres gesneden, @my polsen ~2 doorsnijden|snijden|gesneden, snij|snijd ~2 in @my arm*|pols*|benen
    @want @just? @just? @just? @just? dood|doodgaan|sterven, dood|sterven wil|willen|wilde, laat me|mij @just? sterven|doodgaan, hoop dat ik ~2 doodga|sterf
    voor de|een trein ~1 spring*|gooi*|stap*, spring|gooi ~3 voor de|een trein, van de|een|het brug|flat|dak|gebouw|balkon ~2 spring*, spring ~2 van de|een|het brug|flat|dak
    al|alle|genoeg|hele ~2 @pills ~4 innemen|slikken|ingenomen|geslikt|nemen, slik|neem ~2 al_@my|alle @pills, @pills ~2 gespaard|opgespaard|sparen|opsparen|verzameld, spaar ~2 @pills
    tegen een boom ~2 rijden
    // Wishing not to be alive.
    was ik @just? @just? dood >!moe, ik @just? dood was|ben, nooit|niet ~1 geboren, beter af dood, beter dood
    @want|kan @just? @just? @just? niet meer|langer|verder @just? leven|bestaan|wakker_worden, @want @just? @just? niet leven|bestaan
    @want @just? er|hier @just? @just? niet meer ~1 zijn, er niet meer wil|willen zijn, niet meer wil|willen leven, niet meer te leven|bestaan
    nooit|niet meer wakker, slapen en nooit|niet, voor altijd|eeuwig|goed slapen|verdwijnen, voorgoed verdwijnen|slapen, @want @just? @just? @just? verdwijnen $
    beter*|gelukkiger|makkelijker ~2 zonder mij|me, zonder mij|me ~5 beter*|gelukkiger|makkelijker, beter|makkelijker|opgelucht|blij ~4 als ik ~2 @gone, ik er ~1 niet meer was|ben, was ik er maar niet
    iedereen|anderen|familie|gezin ~3 tot last, last voor iedereen|anderen|@my_familie|@my_gezin, ben @just? @just? een|tot last
    geen reden|zin|kracht ~3 te|in_het leven, niets|niks ~3 voor te leven, leven ~3 geen zin, leven ~3 zinloos|niet_meer_waard|niet_waard|zat|beu, klaar met het|dit|@my? leven
    waarom|waarvoor ~3 nog leven|leef, waarom|waarvoor leef ik, verdien ~2 niet ~1 te leven, hoeft ~3 niet meer $, hoeft het leven ~2 niet, zie het leven niet
    niemand ~2 me|mij ~1 missen, niemand ~4 als ik ~2 @gone, denk|gedachten ~4 aan_de_dood|aan_doodgaan|aan_sterven, geen uitweg, enige uitweg
    binnenkort|straks ben ik er niet meer, van iedereen afscheid, afscheid ~1 van iedereen, kan zo niet meer? verder, kan het leven niet
    hoop|wou|wens ~6 niet|nooit ~1 wakker, hoop|wou|wens ~3 ik ~3 doodga|doodging|sterf|aangereden|niet_bestond|niet_meer_bestond, ik wil @just? niet meer $
    // Wishing for an end, and plans.
    wil|wou ~2 dat alles|het_allemaal ~2 stopt|ophoudt|voorbij|eindigt, alles moet ~2 stoppen|ophouden, verdwijnen en nooit, niet meer op deze wereld
    nut|zin van ~1 leven ~1 niet, geen plek ~3 op|in deze wereld, leven ~2 niets|niks meer? waard, genoeg van het leven, levensbeëindiging
    in @my arm*|pols*|benen|been ~1 gesneden|snijden|gekrast|krassen, @me ~2 iets|wat aan te doen, doe ik? mezelf|mijzelf ~1 iets|wat aan
    dood ~3 verlossing|oplossing|uitweg|opluchting, verlang ~3 dood, ik ~2 beter dood, niet uit|schelen of ik ~1 doodga|leef, waarvoor ik nog leef
    touw ~1 gekocht|klaar*, als je|jullie dit leest|lezen ~3 ik ~2 @gone, vaarwel iedereen|allemaal|wereld
    // Looser forms of the same.
    beter|makkelijker ~4 niet|nooit ~1 te bestaan|leven, beter|makkelijker ~3 dood te zijn|gaan, bestond ik maar niet, ik ~1 niet ~1 bestond
    als ik ~2 doodga|dood|sterf ~5 niemand|beter|blij|opgelucht|voorbij|rust, weg van|uit deze|dit wereld|leven, deze wereld ~2 verlaten
    wil|wou ~4 dood|sterven|doodgaan $, wil|wou ~4 dood zijn, doodsgedachten|stervenswens, moe van het leven, niet lang meer ~1 leven|er_zijn
    ben ~3 last voor, mezelf|mijzelf ~2 ombrengen|om_te_brengen, @my leven ~2 stoppen|opgeven, stoppen met leven
    brug|dak|balkon|spoor|perron|flat ~6 springen, op het|de spoor|rails ~1 liggen|gaan, stoppen|ophouden met ademen|bestaan
    mezelf|mijzelf ~2 iets|wat aandoe*, net zo goed dood, hoeveel @pills ~5 dood*|dodelijk, pijnloos|pijnloze ~2 sterven|dood*, dodelijke dosis
    denk|gedacht|nagedacht ~5 dood|doodgaan|sterven $, euthanasie ~2 voor mezelf|mijzelf, wil euthanasie
    waarom ben ik ~1 niet dood
  `,
  idioms: `
    @pills op tijd, niet ~1 alleen|eenzaam sterven|doodgaan
    geen|niet|nooit ~1 @suicide, politieke zelfmoord, zelfmoordaanslag*|zelfmoordterror*, dood|doodgaan|sterven van de? schaamte|honger|lachen|verveling
    schaam*|lach*|verveel*|schrik|schrok|erger*|werk* ~1 @me ~1 dood, mezelf|mijzelf dood lachen|schamen|werken|gelachen|geschaamd
    per ongeluk ~2 gesneden|verwond|pijn, gesneden bij|tijdens|met_koken|aan, mezelf|mijzelf in de vingers, overdosis koffie|suiker|cafeïne
    wil ~2 niet|nooit dood|doodgaan|sterven, niet dood|sterven wil, leven in een|de|deze stad|huis|dorp, wakker om|van|door, hier|daar niet geboren, niet ~1 geboren in|voor|om
    dat hoeft ~1 niet meer, ruzie ~3 eind|einde aan
  `,
  commonWords: `
    ik, me, mij, mijn, m'n, mezelf, je, hij, ze, zij, we, wij, hem, haar, zich, de, het, een, dat, dit, die, er, en, maar, of, omdat, want, als, toen
    niet, niets, niks, nooit, geen, niemand, iedereen, alles, altijd, ben, is, zijn, was, heb, heeft, hebben, had, word, wordt, werd
    zal, zou, kan, moet, wil, ga, gaat, voel, voelde, dacht, denk, denkt, vindt, vinden, doe, zei, te, van, voor, op, in, aan, met, bij, naar, over, om, uit
    zo, heel, erg, ook, nog, al, weer, meer, wel, toch, gewoon, echt, vandaag, gisteren, nu, dan, wat, hoe, waarom, goed, genoeg, bang, boos, verdrietig, werk
  `,
};
