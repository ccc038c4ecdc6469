import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  @other @minding, denkt|denken|vindt|vinden|haat|haten @other|@determiner_@person, vond|vonden ~1 me ~2 @verdict
  me ~3 haat|haten|vindt|vinden|mag|mogen, houdt|houden|geeft|geven ~4 van|om me, van|om me houdt|houden|geeft|geven
  wil|willen ~2 me ~2 niet|kwijt|alleen|pesten, niets meer? met me te maken, van me af, hekel aan me
  me ~2 niet ~1 serieus|leuk|aardig|nodig|moeten|uitstaan, kan ~4 niets schelen, boeit|interesseert ~2 niet|niemand, niemand ~2 me nodig
  @guess ~3 @upset, @upset op|in me, me ~1 zat|beu, gebruikt me, misbruik van me, lachen ~2 me ~1 uit, praten|roddelen ~3 over me
  expres|opzettelijk|met_opzet, achter mijn rug, om me te pesten|kwetsen, genoeg van me, niemand ~2 wil|luistert|zit_op_me
`;

export const PREDICTION = `
  @will|@going|word|wordt|kom|komt|vind|krijg|lukt|haal|red|leer ~4 nooit, @will ~4 altijd|wel|toch|@guess, nooit ~4 @will|@going|lukt|haal
  @will|@going ~6 @calamity, @calamity @will|@going, @will|@going ~3 niet ~2 lukken|halen|redden|werken|goed|veranderen
  wat nou|nu? als, stel je_voor? dat, voor altijd, rest van mijn leven, nooit meer, word|wordt ~3 ontslagen|uitgelachen|erger|niets, raak ~4 kwijt, blijf ~2 altijd|alleen
`;

export const BLAME = `
  mijn|zijn|haar|hun|jouw eigen? schuld, is ~2 mijn fout, door me $, komt|kwam ~2 door me, ligt|lag ~3 aan me, aan me ligt
  alles|altijd ~2 @spoiled, verpest|verknal|verpruts ~3 alles|altijd|het, heb ~4 gefaald|verpest|verknald|verprutst|verkloot
  in de steek, heb ik? iedereen|hem|haar|ze|mijn_@person ~1 teleurgesteld, stel ~3 teleur, had ik maar
`;

export const SHOULD = `
  zou|zouden|had|hadden ~8 moeten|mogen, moet ik? ~2 perfect|altijd|alles|sterk|iedereen|beter, mag ik? ~2 niet|nooit|geen, hoor|hoort ~5 te, hoort niet
`;

export const LABEL = `
  @be ik|hij|ze? @shade? @shade? @shade? een|de? @word? @harsh|@insult, @harsh|@insult ben|is|zijn
  @be ik|hij|ze? @shade? @shade? een @shade? @poor|teleurstelling, geen goede, niet ~2 genoeg, niets waard
  deug|deugt ~2 niet|nergens, nergens ~1 goed, wat|zo een @insult, stel ~1 niets voor
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @will, straks`,
    absolute:
      "altijd|nooit|iedereen|alles|niemand|niets|nergens|constant, elke|iedere keer",
    label: `${LABEL}, ik ben @shade? @poor`,
    blame: BLAME,
    should: `${SHOULD}, ik moet`,
  },
  guesses: `
    ${MIND_READING}
    @guess, lijkt|leek|zal_wel|volgens_me, ik denk|geloof|voel|vermoed|wed, het gevoel|idee, ik weet het? gewoon|zeker
  `,
  harm: `
    me|ons|de_kinderen|mijn_kinderen ~5 @assault, @assault ~2 me|ons|de_kinderen|mijn_kinderen
    ben|werd|word ~4 geslagen|geschopt|bedreigd|verkracht|misbruikt|mishandeld|aangerand|betast|gedwongen|aangevallen
    dreig*|gedreigd ~5 vermoorden|slaan|pijn|aan_te_doen|dood, me ~2 klap|klappen|stomp, gooide|gooit ~3 naar me|mijn_hoofd
    gewelddadig|agressief_tegen_me|verkrachting|mishandeling|misbruik|huiselijk_geweld|losse_handjes, tegen mijn wil, tot seks
    sloot|sluit ~1 me ~2 op, greep|grijpt|kneep ~3 keel, bang|vrees voor mijn leven, thuis niet meer? veilig, niet veilig thuis
  `,
  notHarm: `
    slaat|sloeg ~2 nergens|over|dicht|toe, me ~2 erdoorheen|doorheen geslagen, uit het veld geslagen, misbruik van
    voel|voelde ik? me ~2 aangevallen, dwing|dwong mezelf, hart slaat|sloeg, voor mijn kop slaan
  `,
};
