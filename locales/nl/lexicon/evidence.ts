import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

// Event patterns are kept short, so that they never overrule a verdict inside them.

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be ~3 @poor, ik|dat|het|hij|ze @was @shade? @shade? een? @harsh|@insult, dat was @shade? een? @poor
    voel|voelde ik? me @shade? @shade? @harsh, mis met me, met me mis, geen @word? @quality, haalt ~2 niets uit, tel ~1 niet mee, loop ~1 achter, nul @word, zelfs dat, niets ~1 kan, doet er ~1 niet toe
    verdien, te veel voor me, me ~2 te veel, niets|nooit ~2 goed|voor_elkaar|bereikt, haat mezelf|mijn, overkomt ~2 me, altijd ik|me $
    nooit ~3 gehouden|gegeven_om, hoor|pas ~3 niet|nergens, faal, schiet ~1 tekort, doe ~1 er ~1 niet toe, stel me ~1 aan
    // Helplessness and guesses.
    kan|red|haal|trek|lukt ik? het|dit|dat|me ~3 niet|nooit, niet|nooit|niets ~1 aankan|red|lukt, niets lukt
    kan ik? @shade? @shade? niets|niet_meer|niemand, weet ik? @shade? niet meer? >hoe|wat|of|waarom
    @guess >!@participle|@past, hopelijk, volgens me, was ik maar
    // The fear that goes before a clause makes it a thought.
    <@fear dat|of
  `,
  likely: `
    @will, @would, nooit, @verdict, @be ~3 @graded, @graded @be, @be ik|het|dat? @shade? @shade? te|zo >!laat
    toch|sowieso|typisch|lijkt|betekent|bewijst, kan ~3 niet, dan ik $, @comparative dan, de enige, alsof
    niemand|iedereen|alles|niets @be|heeft|gaat|loopt|helpt|wil|kan|verandert|doet|krijgt|ziet
    ik haat|wil|blijf|verlies|durf, <ik_@first|@first_ik altijd|alles|niets, altijd @first ik
    hij|ze|iedereen wil|willen, wil|willen ~1 me|alleen, gaat ~2 vreemd, liegt|eindig|zak, alle anderen, gaat|loopt ~2 mis, lukt|werkt ~2 niet, voor gek|schut
  `,
  faint: `
    ^ als, altijd|steeds|constant|genoeg|gewoon|alleen_maar|ooit, niet meer, mijn leven, moet|mag|word|wordt
    alles|niets|iedereen|niemand, @minding
  `,
};

export const events: WeightedPatterns = {
  sure: "gisteren|gister|gisteravond|eergisteren|vanochtend|vanmorgen|laatst, vorige|vorig|afgelopen @timeUnit, @timeUnit geleden",
  likely: `
    @past, @participle, vandaag|vanmiddag|vanavond|vannacht, elke|iedere|volgende|deze|dit @timeUnit, @number @timeUnit, @weekday, om @number
    al|sinds ~2 @timeUnit, ^ toen|nadat|terwijl|voordat >!@finite, ben|was @shade? niet @shade? @feeling, @was ~2 in|op|bij|te_laat|jarig
    @will ~5 plaatsvinden|aankomen|langskomen|verhuizen|beginnen
  `,
  faint: `
    @was, had|hadden|kon|konden|wilde|wilden, @number, laten @word $, morgen|vaak|meestal|net, @doing, @going ~1 naar
    altijd|nooit @preposition|de, @doing altijd|nooit, ^ mijn @word? @person, <mijn_@word|de_@word|ik|hij|ze *te|*de
    op|naar het|mijn? werk|school|kantoor, vergadering|overleg|feest|feestje|examen|tentamen|toets|afspraak|mail|bericht*|appje|presentatie|*gesprek|ruzie|afwijzing
  `,
};

export const hunches = `
  @be|@going|kan|kunnen|moet|wil|willen|heb|heeft|hebben|doe|doet|maak|maakt, @minding, ^ @anySubject >!@was|@past, niet $, ^ zo|wat|geen|niet|weer|nu
`;

export const questions = `
  ^ waarom|hoezo|waarvoor, ^ wat|hoe|wie|wanneer @finite, wat nou|nu? als
  ^ ben|zal|kan|doe ik >wel|ooit|dan|echt|te|het_wel
`;
