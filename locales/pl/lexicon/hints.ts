import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  @other @inner? @inner? @inner? @minding, mnie|mną|mi|mu|jej|im @inner? @inner? @minding, @minding się? mnie|mną
  pewnie|chyba|na_pewno|widocznie @inner? @inner? @minding, myśli|myślą|uważa|uważają|pomyśli|pomyślą|uzna|uznają >że|ze|o_mnie|sobie
  ma|mają mnie @adverb? za|gdzieś|dość|dosyć|w_dupie|w_nosie, mnie ma|mają za|gdzieś|dość, nie zależy
  @be @adverb? na mnie zły|zła|źli|wściek*|obrażon*, @be @adverb? mną rozczarowan*|zmęczon*|znudzon*
  specjalnie|celowo|na_złość|za_moimi_plecami, śmieją się ze mnie, się ze mnie śmieją, wstydzi|wstydzą się mnie|za_mnie
  nigdy @inner? @inner? nie kochał*|lubił*|szanował*|chciał*
`;

export const PREDICTION = `
  @calamity, nie @achieving, nigdy @inner? @inner? @inner? @will, zawsze @inner? @inner? @will, @will @inner? @inner? @verdict|sam|sama|gorzej|źle|śmiać|śmiali
  co jeśli|jeżeli, a jeśli, do końca życia, na zawsze, pójdzie nie tak, skończy się, się @degree? źle skończy
`;

export const BLAME = `
  moja|jego|jej|ich|twoja wina, moją|jego|jej winą, z mojej winy, przeze mnie, to przez niego|nią|nich
  jestem @clitic? winn*|winien, obwiniam, @ruined, gdybym
`;

export const SHOULD =
  "@ought, muszę @adverb? być|wszystko, nie wolno mi, trzeba było, mogłam|mogłem ~ bardziej|lepiej|więcej|wcześniej|inaczej";

export const LABEL = `
  @be @adverb? @degree? @degree? za? @harsh|@insult, jestem @adverb? @degree? @degree? złym|złą|okropn*|fataln*|kiepsk*
  @harsh|@insult jestem|ze_mnie|z_niego|z_niej, ze_mnie|z_niego|z_niej @degree? @harsh|@insult, to|co_za @degree? @insult, jaki|jaka ze mnie
  nie jestem @adverb? dość|wystarczająco|dostatecznie|nic, nie nadaję, się nie nadaję
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @will`,
    absolute:
      "zawsze|nigdy|wszyscy|wszystko|nikt|nikogo|nikomu|nic|ciągle|wiecznie|każdy, za każdym razem, cały czas",
    label: LABEL,
    blame: BLAME,
    should: `${SHOULD}, muszę`,
  },
  guesses: `
    ${MIND_READING}
    pewnie|chyba|może|prawdopodobnie|widocznie|najwyraźniej|zapewne|na_pewno|czuję|myślę|sądzę|podejrzewam
    wydaje|wydawało mi? się, mam|miał*m wrażenie|przeczucie, po prostu wiem, wygląda* jakby|na_to
  `,
  harm: `
    @assault mnie|mi|nas|nam|dzieci|syna|córkę, mnie|mi|nas|nam @adverb? @adverb? @assault, grozi|groził*|zagroził* że|ze
    został*m|jestem|był*m pobit*|bita|bity|uderzon*|zgwałcon*|molestowan*|zmuszon*|zmuszan*|zaatakowan*|zastraszan*
    znęca*|przemoc*|gwałt|gwałtu, podni*sł* na mnie rękę, podnosi na mnie rękę, rzuc* we mnie, dostał*m w twarz
    złapał*|chwycił* mnie za gardło|szyję|włosy, zamyka|zamknął|zamknęła mnie, zrobi mi krzywdę, mi zrobi krzywdę
    boję się o swoje? życie|bezpieczeństwo, boję się wracać|wrócić do domu, dotyka* mnie ~ wbrew|bez
  `,
  notHarm: `
    uderzyło mnie, mnie uderzyło, bije|biją mnie na głowę, bije mi serce, mi bije serce, serce mi bije
    deszcz|pogoda|sytuacja|choroba|życie mnie? zmusił*|zmusza, dusi mnie kaszel|w, grozi mi zwolnienie|utrata|kara|mandat|poprawka
  `,
};
