import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  @other @minding, denkt|denken|glaubt|glauben|hasst|hassen|mag|mögen|liebt @other|@determiner_@person
  mich ~2 hasst|hassen|mag|mögen|liebt|lieben|verachtet|verachten, mich hasst|mag|liebt|versteht|braucht|will
  hält|halten ~3 mich ~2 für, mich ~2 für ~3 hält|halten, findet|finden ~2 mich ~2 @verdict|peinlich|anstrengend
  will|wollen ~2 mich|mir ~2 nicht|loswerden|nur|ärgern|fertigmachen, nichts mehr? mit mir zu tun
  mich ~4 nicht ~1 ernst|leiden|ausstehen|dabeihaben, bin|ist ich|es? ihm|ihr|ihnen|allen|denen ~3 egal|wichtig, ihm|ihr|allen|denen bin ich
  @guess ~3 @upset, @upset auf|von mich|mir, nutzt|nutzen ~2 mich ~2 aus, mich ~2 ausnutz*|ausgenutzt
  lachen|lacht|reden|lästern|lästert ~3 über mich, über mich ~1 gelästert|geredet|lachen|reden|lästern, keine lust ~1 auf mich, mit absicht, absichtlich, hinter meinem rücken, um mich zu ärgern|verletzen, genug|nase_voll von mir
`;

export const PREDICTION = `
  @will ~4 nie|niemals|immer|ewig|@guess|eh|sowieso, nie|niemals|niemand|keiner @will, @will ~6 @calamity, @calamity @will
  @will ~3 nicht ~2 schaffen|klappen|bestehen|finden|funktionieren|besser|ändern|reichen
  was ist|wäre|passiert? wenn, für immer, rest meines lebens, nie wieder|mehr, schaffe|klappt ~3 nie|niemals
  @will ~3 gefeuert|gekündigt|entlassen|ausgelacht|schlimmer
`;

export const BLAME = `
  meine|seine|ihre|deine eigene? schuld, bin|ist|sind|war ~4 schuld, schuld bin|ist|daran, wegen mir, meinetwegen
  liegt|lag ~3 an mir, an mir liegt, alles|immer ~2 @spoiled, habe ~3 versagt, im stich gelassen|lasse
  habe ~4 ruiniert|versaut|verbockt|zerstört|verdorben, habe ich? alle|ihn|sie|meine_@person ~1 enttäuscht, hätte ich doch|nur|bloß
`;

export const SHOULD = `
  sollte|sollten|müsste|müssten >!ich_eine*|eine*, hätte|hätten ~8 sollen|müssen|dürfen
  muss ich? ~2 perfekt|immer|alles|stark|allen|besser, darf ich? ~2 nicht|nie|kein*, gehört sich nicht
`;

export const LABEL = `
  @be ich|er|sie? @shade? @shade? @shade? ein|eine|der|die? @word? @harsh|@insult, @harsh|@insult bin|ist|sind
  @be ich|er|sie? @shade? @shade? ein|eine @shade? @poor, kein|keine gute*, nicht ~2 genug, nichts wert
  tauge|taugt ~2 nichts, zu nichts ~1 gebrauchen|fähig|nutze, ich|was_für_ein*|so_ein* @insult
  bin ich? @shade? @shade? eine enttäuschung
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @will`,
    absolute:
      "immer|nie|niemals|alle|alles|jeder|niemand*|keiner|nichts|ständig|dauernd|ewig, jedes mal",
    label: `${LABEL}, ich bin @shade? @poor`,
    blame: BLAME,
    should: `${SHOULD}, ich muss`,
  },
  guesses: `
    ${MIND_READING}
    @guess, wohl|scheint|schien|wirkt|wirkte, ich glaube|denke|fühle|vermute|spüre|wette, das gefühl, ich weiß es? einfach
  `,
  harm: `
    mich|uns|die_kinder|meine_kinder ~5 @assault, @assault ~2 mich|uns|die_kinder|meine_kinder
    wurde|werde|bin ~4 geschlagen|verprügelt|getreten|gewürgt|bedroht|vergewaltigt|missbraucht|misshandelt|belästigt|gezwungen|angegriffen
    droht*|drohen ~2 mir, mir ~4 gedroht|droht, droht*|gedroht ~3 mich|uns ~2 umzubringen|töten|schlagen
    mir ~3 ohrfeige|gesicht_geschlagen|eine_geknallt|eine_gescheuert|gewalt, wirft|warf ~3 nach mir, nach mir geworfen
    gewalttätig|handgreiflich|vergewaltigung|missbrauch|häusliche*_gewalt, gegen meinen willen, zum sex
    sperrt* ~1 mich ~3 ein, angst um mein leben, zu hause nicht mehr? sicher
  `,
  notHarm: `
    im|beim schach|tennis|spiel|rennen ~1 geschlagen, geschlagen gegeben, auf den magen geschlagen, herz schlägt|schlug
    schlägt|schlug ~6 vor $, schlage|schlägt mich ~2 durch|herum|rum
    angst|panik|ehrgeiz ~2 gepackt, mich ~2 angegriffen|bedroht gefühlt, kopf gestoßen, ich habe mich ~2 gestoßen|gezwungen
  `,
};
