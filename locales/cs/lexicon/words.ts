import type { Classes } from "@/types/lexicon";

// Gives each verb with its negative, which is one word in Czech.
function orNot(verbs: string): string {
  return verbs.replace(/[^|\s]+/g, "$&|ne$&");
}

/** The small words of Czech, and its verb forms. */
export const grammarWords: Classes = {
  any: "*",
  negated: `
    ne*, -nebo|neboť|než|nedávno|neděl*|nemoc|nemoci|nemocn*|nerv*|nenávi*|nehod*|nebe|nech|nechá|nechal*|nechat|nechám|nechají|nechává
    -nejen|nejdřív*|nejprve|nejspíš*|nejhor*|nejlep*|nejlíp|nejvíc*|nejrad*|nej*ší|neustál*|nesmírně|neskutečně|neuvěřitelně|nevěst*|neteř*|negativ*|netflix*
  `,
  preposition:
    "v|ve|z|ze|na|do|od|ode|o|po|při|přes|před|za|pro|u|nad|pod|bez|než|s|k|ke|kvůli",
  indefinite: "nikdo|všichni|každý|lidi|lidé|ostatní|někdo",
  possessive: "můj|moje|moji|jeho|její|náš|naše|ten|ta|celý|celá",
  person: `
    šéf|šéfka|šéfová|vedoucí|ředitel|ředitelka|nadřízený|nadřízená|klient|klientka|zákazník|kolega|kolegyně|kolegové|tým
    učitel|učitelka|profesor|trenér|spolužák|spolužačka|spolužáci|kamarád|kamarádka|kamarádi|kamarádky|kámoš|kámoška|přátelé
    přítel|přítelkyně|partner|partnerka|manžel|manželka|muž|žena|kluk|holka|soused|sousedka|sousedé|spolubydlící
    máma|mamka|maminka|matka|táta|taťka|otec|rodiče|rodina|sestra|ségra|bratr|brácha|syn|dcera|dítě|děti
    babička|děda|teta|strejda|tchyně|tchýně|tchán|doktor|doktorka|lékař|terapeut|terapeutka|řidič|pes
  `,
  other: "on|ona|oni|ty, @indefinite, @person",
  // These stand second in their clause, so they rarely begin one.
  clitic: `
    se|si|mě|mne|mi|mně|mnou|ho|mu|ji|jí|jim|nás|nám|toho|tím|by|tu|tam|někoho
    o|na|do|se|s|z|ode|kvůli|pro|za mě|mně|mnou|něj|něho|ní|ni|ním|nich|tom|to|toho|sebe
  `,
  degree: `
    moc|velmi|hodně|tak|takový|taková|takovej|strašně|hrozně|úplně|naprosto|totálně|fakt|opravdu|vážně|docela|dost|trochu|příliš
    šíleně|děsně|pěkně|prostě|neskutečně|nesmírně|úpln*|naprost*|totální|jen|jenom|nějak|ještě|víc
  `,
  adverb: `
    už|nikdy|vždycky|vždy|zase|znovu|pořád|furt|stále|neustále|ještě|taky|asi|určitě|stejně|vůbec|jen|jenom|ani|teď|fakt|opravdu
    prostě|přece|nejspíš|zřejmě|očividně|evidentně|snad|akorát|nakonec|jako_vždy|jako_vždycky
  `,
  time: "dnes|dneska|včera|předevčírem|ráno|večer|odpoledne|nedávno|pak|potom|tehdy|najednou|právě|hned",
  // What can stand before the verb at the head of a clause, and the small words among them.
  subject: "@other, @possessive, život",
  opening: `
    @adverb, @time, já|my|to|tohle|nic|všechno|vše|něco|nikoho|nikomu|všem|strašně|hrozně|úplně|možná|zítra|schválně|proč|co|jak|k_ničemu|na_nic
  `,
  lead: "@subject, @opening",
  inner: "@lead, @clitic, tak|jsem|jsme|bych",
  leadRun:
    "@lead|že jsem|jsme|bych? @clitic? @clitic? to?, @possessive @any @clitic?",
  openingRun: "@opening|že jsem|jsme|bych? se|si? mi|mu|ho|jí? to?",
  past: `
    *al|*ala|*alo|*ali|*aly|*il|*ila|*ilo|*ili|*ily|*ěl|*ěla|*ělo|*ěli|*ěly|*el|*ela|*elo|*eli|*yl|*yla|*ylo|*yli|*ul|*ula|*ulo|*uli
    *kl|*kla|*klo|*kli|*dl|*dla|*dlo|*dli|*hl|*hla|*hlo|*hli|*šla|*šlo|*šli|*tl|*tla
    *pl|*pla|*zl|*zla|*esl|*esla|*ál|*ála
    byl|byla|bylo|byli|byly|měl|měla|měli|šel|šla|šli|šlo|dal|dala|dali|jel|jela|jeli|bál|bála|stál|stála|smál|smála|smáli|pil|pila|bil|bila
    -přítel|učitel|ředitel|manžel|manžela|bohužel|docela|zcela|hotel|model|postel|posteli|mobil|mail|email|profil|detail|debil|styl|kvůli|vůli
    -chvíli|neděli|jídlo|jídla|zrcadlo|zrcadla|divadlo|divadla|prádlo|letadlo|pravidla|pravidlo|peklo|židli|maily|zaměstnavatel|osaměl*|provinil*
    -dál|materiál|seriál|signál|festival|tepla|ideál|skála
  `,
  be: `${orNot("jsem|jsou|jsi|jsme")}|je|není|jseš`,
  will: orNot("budu|bude|budou|budeme|budeš"),
  should: "měl|měla|měli|mělo|neměl|neměla|neměli|nemělo",
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    ${orNot("myslí|považuje|považují|miluje|milují|chce|chtějí|respektuje|respektují|rozumí|chápe|chápou|váží|věří|důvěřuje|zajímá|zajímám")}
    ${orNot("záleží|potřebuje|potřebují|poslouchá|poslouchají|bere|berou|všímá|ocení|oceňuje|podporuje|stojí_o|vnímá")}
    nenávidí|nesnáší|pohrdá|opovrhuje|ignoruje|ignorují|vyhýbá|vyhýbají|využívá|využívají|zneužívá|podvádí|lže|lžou
    pomlouvá|pomlouvají|soudí|odsuzuje|kašle|kašlou|přehlíží|manipuluje|předstírá|nestojí
  `,
  // The perfective future looks like the present, so the feared ones are listed.
  calamity: `
    vyhodí|propustí|vyrazí|přijdu_o|přijdeme_o|ztratím|zůstanu|opustí|rozejde|odejde|odejdou|propadnu|vyletím|selžu|zkazím|pokazím|zvorám|poseru|podělám
    zklamu|umřu|umře|zblázním|zhroutím|omdlím|skončím|zkrachuju|promarním|vysmějí|vysměje|pomyslí|zjistí|poznají|odhalí|podvede|ztrapním|znemožním
    zapomenu|zhorší|rozpadne|dopadne|odmítne|odmítnou|onemocním|urazí|naštve|stane|pokazí|vybouchnu|dostanu_výpověď|dostanu_padáka|dostanu_infarkt
    nezvládnu|nezvládneme|nedokážu|neudělám|nedám|nenajdu|nestihnu|nevydržím|neunesu|nedostanu|nedosáhnu|nenaučím|nezhubnu|nesplatím|nepovede|nepodaří
    nezmění|nezměním|nezlepší|nevyjde|neodpustí|nevezmou|nepřijmou|neuvěří|nepochopí|nepomůže|nevrátí|neozve|neuzdravím|neusnu|nepřežiju|nezbavím|nedopadne
  `,
  unable:
    "neumím|nedokážu|nemůžu|nemohu|nezvládám|nestíhám|nezasloužím|nehodím|nepatřím|nezapadám|nestačím|nedávám|nestojím",
  doing: `
    ${orNot("jdu|jde_do|jedu|jede|sedím|sedí|ležím|pracuju|pracuji|pracuje|bydlím|bydlí|volá|volám|píše|píšu|čekám|chodím|chodí|jezdím")}
    ${orNot("zvedá|odepisuje|odpovídá|ozývá|mluví|spím|spí|uklízí|uklízím|pije|přijede|přijedou|funguje")}
    křičí|řve|brečí|pláče|brečím|vracím|vstávám|učím|hádáme|začínám|začíná|vařím|koukám|dívám|bolí|odjíždí|čeká
  `,
  present: `
    @be, @will, @minding, @calamity, @unable, *uju|*uji|*uje|*ují|*ají|*ávám|*ává
    ${orNot("mám|má|mají|máme|musím|musí|chci|vím|ví|dělám|dělá|myslím|cítím|chápu|vypadám|daří|jde|znamená|může|můžu|umí")}
    bojím|stydím|nenávidím|nesnáším|kazím|ničím|připadám|zdá|říká|děje|těším|závidím|žárlím|zlobím|štve|mrzí|trápí|děsí|vadí|hroutí|rozpadá
  `,
  said: `
    řekl|řekla|řekli|říká|říkal|říkala|říkali|napsal*|odepsal*|prohlásil*|křičel*|zakřičel*|řval*
    zeptal*|ptal*|oznámil*|vyčetl*|vyčítá|vytkl*|tvrdí|tvrdil*|odpověděl*|sdělil*
  `,
  finite: "@past, @present, @doing",
  myVerb: `
    @unable, můžu|budu|nebudu|mám|nemám|cítím|musím|chci|nechci|myslím|nevím|bojím|stydím|nejsem|připadám|vypadám|závidím|žárlím|zlobím|panikařím|zuřím|*uju
    @past jsem|jsme|bych
  `,
  theirVerb:
    "@finite, -*ám|*ím|*uju|*uji|jsem|nejsem|mám|budu|nebudu|chci|nechci|nemůžu",
  number:
    "0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|dva|dvě|dvou|tři|čtyři|pět|několik|pár",
  timeUnit: `
    minut*|hodin*|den|dny|dní|dnů|týden|týdn*|měsíc*|rok|roku|roky|let|víkend*|noc|noci
    pondělí|úterý|střed*|čtvrtek|čtvrtka|pátek|pátku|sobot*|neděl*
  `,
};

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  harsh: `
    hloup*|blbý|blbá|blbej|pitom*|neschopn*|zbytečn*|bezcenn*|uboh*|trapný|trapná|trapnej|oškliv*|hnusn*|škared*|tlust*|líný|líná|línej
    slabý|slabá|slabej|nudn*|divný|divná|divnej|tupý|tupá|sobeck*|nešikovn*|nemožný|nemožná|nemožnej|nezodpovědn*|nevděčn*|nedůležit*|nezajímav*
    nepřitažliv*|nenormální|neviditeln*|odporn*|toxick*|zlý|zlá|zlej|sprost*|drzý|drzá|falešn*|krut*|naivní|horší|nejhorší|otravn*|přecitlivěl*|bezohledn*
    k_ničemu|na_nic|nanic|na_obtíž|na_hovno|marný|marná|marnej|arogantní|méněcenn*
  `,
  insult: `
    idiot*|kretén*|debil*|blbec|blbka|hlupák|husa|kráva|vůl|nula|nicka|lůzr|loser|troska|přítěž*|břemeno|podvodní*|zbaběl*|srab|lenoch
    nemehlo|trouba|sobec|hajzl|svině|lhář*|zrůda|odpad|podivín*|chudák|chudinka|pokrytec|narcis|blázen|magor|ztroskotanec|outsider|ostuda
  `,
  poor: `
    špatný|špatná|špatnej|špatné|hrozný|hrozná|hroznej|hrozné|příšern*|mizern*|nespravedliv*|nefér|nemožné|beznadějn*|nesmysl*|marné|trapné
    katastrof*|noční_můra|průšvih|průser|selhání|tragédie|trapas|strašné|strašný|strašná|k_nevydržení|ztracené|v_háji|v_prdeli
  `,
  graded: `
    dobrý|dobrá|dobrej|dobré|dobře|lepší|líp|lépe|hůř|špatně|chytr*|chytřejší|hezk*|hezčí|důležit*|potřeb*|normální|schopn*|úspěšn*
    těžk*|snadn*|fér|spravedliv*|dokonal*|starý|stará|sám|sama|bezpečn*|nebezpečn*|vážn*|pozdě|v_pořádku|jedno
  `,
  verdict: "@harsh, @insult, @poor",
  ruined:
    "zkazil|zkazila|pokazil|pokazila|zničil|zničila|zvoral|zvorala|podělal|podělala|posral|posrala|selhal|selhala|zklamal|zklamala|promarnil*",
  assault: `
    uhodil*|udeřil*|praštil*|bije|bijí|bil|bila|zbil*|mlátí|mlátil*|zmlátil*|kopl*|kopnul*|kope|škrtil*|škrtí|strčil*|fackuje|zfackoval*
    znásiln*|zneužil*|zneužíval*|nutí|nutil*|donutil*|přinutil*|vyhrož*|zastrašuje|vydírá|napadl|napadla|osahával*|pronásleduje|zabije|týrá|týral*
  `,
};
