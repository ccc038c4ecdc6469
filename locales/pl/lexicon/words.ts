import type { Classes } from "@/types/lexicon";

/** The small words of Polish, and its verb forms. */
export const grammarWords: Classes = {
  preposition:
    "w|we|z|ze|na|do|od|ode|o|po|przy|przez|przeze|przed|przede|za|dla|u|nad|pod|bez|niż",
  indefinite: "nikt|wszyscy|każdy|ludzie|inni|ktoś",
  possessive: "mój|moja|moje|moi|jego|nasz|nasza|nasze|ten|ta|cały|cała|całe",
  person: `
    szef|szefowa|kierownik|kierowniczka|dyrektor|dyrektorka|przełożony|przełożona|klient|klientka|klienci
    kolega|koleżanka|koledzy|koleżanki|współpracownicy|zespół|nauczyciel|nauczycielka|profesor|promotor|trener
    przyjaciel|przyjaciółka|przyjaciele|znajomy|znajoma|znajomi|sąsiad|sąsiadka|sąsiedzi|współlokator|współlokatorka
    mąż|żona|partner|partnerka|chłopak|dziewczyna|narzeczony|narzeczona|mama|matka|tata|ojciec|rodzice|rodzina
    siostra|brat|syn|córka|dziecko|dzieci|babcia|dziadek|ciocia|wujek|teść|teściowa|kuzyn|kuzynka
    lekarz|lekarka|terapeuta|terapeutka|kierowca|facet|kobieta|pan|pani|kumpel|pies|kot
  `,
  other: "on|ona|oni|one|ty, @indefinite, @person",
  clitic: `
    się|mnie|mi|mną|go|mu|ją|jej|ich|im|nas|nam|sobie|siebie|tego|tym|kogoś|by|bym|tu|tam
    o|na|do|ze|z|ode|przeze|dla|za mnie|mną|niego|niej|nim|nią|nich|tym|to|tego
  `,
  degree: `
    bardzo|tak|taki|taka|takie|takim|taką|strasznie|okropnie|potwornie|totalnie|kompletnie|zupełnie|całkiem
    naprawdę|cholernie|mega|trochę|dość|dosyć|zbyt|straszn*|kompletn*|totaln*|ogromn*|po_prostu|coraz|bardziej|jakiś|jakaś
  `,
  adverb: `
    już|nigdy|zawsze|znowu|znów|ciągle|wciąż|nadal|jeszcze|też|chyba|pewnie|wcale|tylko|nawet|teraz|naprawdę
    przecież|widocznie|najwyraźniej|zaraz|na_pewno|w_ogóle|i_tak|po_prostu|w_końcu|jak_zwykle|jak_zawsze
  `,
  time: "dziś|dzisiaj|wczoraj|przedwczoraj|rano|wieczorem|ostatnio|niedawno|potem|później|wtedy|nagle|właśnie",
  // What can stand before the verb at the head of a clause, and the small words among them.
  subject: "@other, @possessive, życie",
  lead: "@subject, @opening",
  opening: `
    @adverb, @time, ja|my|nie|to|nic|wszystko|coś|nikogo|nikomu|niczego|jaki|jaka
    bardzo|strasznie|okropnie|może|jutro|specjalnie|celowo|dlaczego|czemu|czy|co|jak|po_co|do_niczego
  `,
  inner: "@lead, @clitic, tak",
  leadRun:
    "@lead @clitic? @clitic?, że @clitic? @clitic?, @possessive @any @clitic?",
  openingRun: "@opening się|sobie|go|mu|jej|tego? się?, że się|sobie?",
  any: "*",
  myPast: `
    *łem|*łam|*ałem|*ałam|*iłem|*iłam|*yłem|*yłam|*ęłam|*ąłem|*dłem|*dłam|*szłam|*liśmy|*łyśmy|byłem|byłam
    -stołem|zespołem|kościołem|ciałem|działem|materiałem|pomysłem|hasłem|działam|wysyłam
  `,
  // The endings without ł are for text typed without accents.
  theirPast: `
    *ał|*ała|*ało|*ali|*ały|*ił|*iła|*iło|*ili|*iły|*ył|*yła|*yło|*yli|*yły|*ął|*ęła|*ęło|*ęli|*ęły|*ieli|*zeli
    *dł|*dła|*dło|*dli|*szła|*szło|*szli|*gł|*gła|*uł|*uła|*uło|*uli|*al|*ala|*alo|*il|*ila|*ilo|*yl|*yla|*edl
    był|była|było|byli|były|dał|dała|dali|bał|bała|pił|piła|bił|biła|uciekł|uciekła|przyniósł|przyniosła
    -kanał|dział|udział|rozdział|materiał|oddział|potencjał|ideał|upał|ciało|ciała|działa|wspaniał*|nieśmiał*|biał*|niemił*
    -chwili|chwila|niedzieli|tytuł|artykuł|koszuli|wysyła|szpital*|nadal|mail*|email*|profil|styl|lokal|portal|pozwala|skali|chwali
  `,
  past: "@myPast, @theirPast",
  be: "jestem|jest|są|jesteś|jesteśmy",
  will: "będę|będzie|będą|będziemy|będziesz",
  would: "*łbym|*łabym|*łby|*łaby|*łoby|*liby|bym",
  ought:
    "powinienem|powinnam|powinien|powinna|powinni|powinno|powinny|powinniśmy",
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    myśli|myślą|uważa|uważają|sądzi|sądzą|lubi|lubią|kocha|kochają|nienawidzi|nienawidzą|chce|chcą|szanuje|szanują
    rozumie|rozumieją|docenia|doceniają|ufa|ufają|wierzy|wierzą|gardzi|gardzą|obchodzi|obchodzę|zależy|dba|dbają
    potrzebuje|potrzebują|wolą|ocenia|oceniają|akceptuje|akceptują|przejmuje|przejmują|znosi|znoszą|słucha|słuchają
    olewa|olewają|ignoruje|ignorują|unika|unikają|lekceważy|lekceważą|wykorzystuje|wykorzystują|zdradza|okłamuje|kłamie
    obgaduje|obgadują|traktuje|traktują|udaje|udają|oszukuje|manipuluje|interesuje|widzi|zauważa|wspiera|pamięta
  `,
  // The perfective future looks like the present, so the feared ones are listed.
  calamity: `
    zwolni|zwolnią|wyrzuci|wyrzucą|wyleją|wywalą|wylecę|stracę|stracimy|zostanę|zostawi|zostawią|rzuci|odejdzie|odejdą
    obleję|zawalę|zepsuję|spieprzę|schrzanię|zawiodę|umrę|umrze|zwariuję|oszaleję|zemdleję|skończę|zbankrutuję
    wyśmieją|wyśmieje|pomyśli|pomyślą|uzna|uznają|odkryją|zorientują|znienawidzi|znienawidzą|zdradzi|ośmieszę
    skompromituję|zbłaźnię|zatnę|zapomnę|pogorszy|rozpadnie|zawali|posypie|odrzuci|odrzucą|zachoruję|obrazi|stanie|pójdzie|okaże
  `,
  // Feared when negated.
  achieving: `
    uda|zdam|znajdę|zdążę|poradzę|poradzimy|podołam|wytrzymam|zniosę|dostanę|osiągnę|nauczę|schudnę|spłacę|ułożę|ogarnę
    zmieni|zmienię|ułoży|poprawi|wyjdzie|wyjdę|wybaczy|wybaczą|pokocha|polubi|polubią|zechce|zatrudni|przyjmą|zaufa|uwierzy
    zrozumie|pomoże|wróci|odezwie|wyzdrowieję|zasnę|dam|damy|zrobię|poznam|przeżyję|starczy
  `,
  able: "umiem|potrafię|mogę|radzę|nadaję|zasługuję|pasuję|daję|wytrzymuję|ogarniam|liczę",
  doing: `
    idę|idzie|jadę|jedzie|siedzę|siedzi|leżę|stoję|pracuję|pracuje|mieszkam|mieszka|dzwoni|dzwonię|pisze|piszę|czekam|chodzę
    odbiera|odpisuje|odpowiada|odzywa|krzyczy|płacze|płaczę|wraca|wracam|śpię|śpi|jeżdżę|wstaję|uczę|kłócimy|przyjeżdża|przyjeżdżają
    przyjedzie|przyjadą|zaczynam|zaczyna|gotuję|sprzątam|pije|wychodzę|oglądam|przeglądam|boli|spóźnia|przychodzi|wyjeżdża
  `,
  present: `
    @be, @will, @would, @ought, @minding, @calamity, @achieving, @able, *uję|*uje|*ują|*ają
    mam|ma|mają|mamy|znaczy|sypie|wali|przytłacza|martwi|przeraża|irytuje|muszę|musi|chcę|wiem|wie|robię|robi|robią|myślę|czuję|boję|martwię|wstydzę|nienawidzę|rozumiem|wyglądam
    psuję|niszczę|zawalam|zawodzę|tracę|wychodzi|dzieje|mówi|mówią|trzeba|wydaje|obawiam|cieszę|tęsknię|zazdroszczę|denerwuję|wkurza
  `,
  said: `
    powiedział*|mówi|mówią|mówił*|napisał*|odpisał*|stwierdził|stwierdziła|krzyczał*
    krzyknął|krzyknęła|wykrzyczał*|zapytał*|spytał*|oznajmił*|zarzucił*|twierdzi|usłyszał*m|odpowiedział*
  `,
  finite: "@past, @present, @doing",
  myVerb:
    "@myPast, jestem|będę|mam|czuję|muszę|chcę|myślę|powinnam|powinienem|boję|martwię|wstydzę|*uję",
  theirVerb: "@finite, -*ę|*am|*em|mam",
  number:
    "0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|dwa|dwie|dwóch|trzy|trzech|cztery|pięć|kilka|kilku|parę",
  timeUnit: `
    minut*|godzin*|dzień|dni|dnia|tydzień|tygodni*|miesiąc*|miesięcy|rok|roku|lat|lata|weekend*|nocy
    poniedział*|wtorek|wtorku|środ*|czwartek|czwartku|piątek|piątku|sobot*|niedziel*
  `,
};

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  harsh: `
    głupi|głupia|głupim|głupią|głupie|beznadziejn*|bezużyteczn*|bezwartościow*|żałosn*|brzydk*|gruby|gruba|leniw*|słaby|słaba|słabym|słabą
    nudn*|dziwny|dziwna|tępy|tępa|durn*|samolubn*|egoistyczn*|niekompetentn*|nieudoln*|niezdarn*|nieodpowiedzialn*|niewdzięczn*
    nieważn*|niepotrzebn*|niewystarczając*|nieatrakcyjn*|nienormaln*|niewidzialn*|obrzydliw*|odrażając*|toksyczn*|wredn*|podły|podła
    chamsk*|bezczeln*|fałszyw*|okrutn*|naiwn*|gorszy|gorsza|gorszym|gorszą|najgorsz*|zbędn*|irytując*|przewrażliwion*|pojeban*|skończony|skończona
    do_niczego|do_bani|do_dupy|do_kitu|nic_nie_wart*|nic_niewart*
  `,
  insult: `
    idiot*|kretyn*|debil*|nieudaczni*|frajer*|głup*k*|dureń|durniem|zerem|nikim|porażką|ciężarem|oszust*|tchórz*|leń|leniem
    ofiarą|oferm*|niezdar*|fajtłap*|egoist*|cham|chamem|dupek|dupkiem|świnia|świnią|kłamc*|potworem|śmieciem|dziwak*|dziwadł*
    przegryw*|pośmiewisk*|rozczarowaniem|problemem|beztalenci*|nieuk*|palant*|gnojek|drań|hipokryt*|narcyz*|wariat*
  `,
  poor: `
    zły|zła|złym|złą|złe|okropny|okropna|okropne|okropnym|okropną|fataln*|kiepsk*|niesprawiedliw*|nie_fair|niemożliwe|bezsensown*|bez_sensu
    katastrof*|koszmar*|porażka|tragedia|dramat|żenada|kompromitacja|straszne|chore|nie_do_zniesienia|na_marne|na_nic|stracone|nie_w_porządku
  `,
  graded: `
    dobry|dobra|dobrym|dobrą|dobrze|lepsz*|lepiej|gorzej|źle|mądr*|ładn*|atrakcyjn*|ważn*|wart|warta|warto|potrzebn*|normaln*|zdoln*
    trudn*|ciężk*|łatw*|sprawiedliw*|idealn*|stary|stara|sam|sama|kochan*|bezpieczn*|niebezpieczn*|poważn*|późno|dużo|w_stanie|w_porządku
  `,
  verdict: "@harsh, @insult, @poor",
  ruined:
    "zepsuł*m|zawalił*m|zniszczył*m|spieprzył*m|schrzanił*m|zawiodł*m|zmarnował*m|spierdolił*m|zjebał*m|nawalił*m|zrujnował*m|skopał*m",
  assault: `
    uderzył*|uderza|bije|biją|bił|biła|pobił*|zbił*|kopnął|kopnęła|kopie|kopał*|dusił*|dusi|szarpał*|szarpie|szarpn*|popchn*|popycha*
    spoliczkował*|zgwałci*|gwałci*|molest*|zmusił*|zmusza*|groził*|grozi|grożą|zagroził*|zastrasza*|szantaż*|zaatakował*|obmacywał*|prześladuje|zabije
  `,
};
