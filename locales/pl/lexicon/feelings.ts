import type { FeelingPatterns } from "@/types/lexicon";

// Gives adjectives in both genders: "smutn" is smutny and smutna.
function both(stems: string): string {
  return stems.replace(/[^|]+/g, "$&y|$&a");
}

// Words such as "zła" name a feeling only after "jestem" or "czuję się".
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// Words such as "odrzucona" also tell of events, unless the verb is "czuć".
function onlyFelt(words: string): string {
  return `<@onlyFeltAs ${words}`;
}

// A verb that does something to the writer, with "mnie" on either side.
function moves(verbs: string): string {
  return `${verbs} to? mnie, mnie to? @degree? ${verbs}`;
}

// A reflexive verb, whose "się" may come earlier in the clause.
function reflexive(verbs: string): string {
  return `${verbs} się, <się|się_@degree|się_@adverb|się_tym|się_tego ${verbs}`;
}

const names = {
  Lęk: `lęk|lęku|lękiem|lęki|${both("zalęknion")}`,
  Niepokój: `niepokój|niepokoju|${both("niespokojn|zaniepokojon")}|niepokoję, ${moves("niepokoi|zaniepokoił*")}`,
  Zmartwienie: `${both("zmartwion")}|martwię|martwił*m|zmartwił*m|zamartwiam|obawiam|obawiał*m|obawy|obawę, ${moves("martwi|zmartwił*")}`,
  Zdenerwowanie: `zdenerwowanie|${both("zdenerwowan|podenerwowan|roztrzęsion")}|tremę, ${reflexive("denerwuję|denerwował*m|zdenerwował*m")}`,
  Strach: `strach|strachu|boję|bałam|bałem|przerażenie|${both("przestraszon|wystraszon|przerażon")}, ${reflexive("przestraszył*m|wystraszył*m|przeraził*m")}, ${moves("przeraża|przeraził*")}`,
  Panika: `panika|panikę|paniki|panice|panikuję|spanikował*m|panikować|${both("spanikowan")}`,
  Stres: `stres|stresu|stresie|napięcie|stresuję|stresował*m|zestresował*m|${both("zestresowan|spięt")}, ${moves("stresuje")}`,
  Przytłoczenie: `przytłoczenie|${both("przytłoczon|przeciążon")}, ${moves("przytłacza|przytłoczył*")}`,
  Smutek: `smutek|smutku|smutkiem|smutno|posmutniał*m|${both("smutn|zasmucon|nieszczęśliw")}, chce|chciało mi się płakać, ${moves("smuci|zasmucił*")}`,
  Przykrość: "przykro|przykrość",
  Przygnębienie: `przygnębienie|${both("przygnębion|przybit|zdołowan")}|doła|dołek, ${moves("dołuje|przygnębia|zdołował*")}, ${onlyFelt("źle|okropnie|fatalnie|podle|beznadziejnie")}`,
  Rozpacz: `rozpacz|rozpaczy|załamał*m_się|${both("zrozpaczon|załaman|zdruzgotan")}`,
  Żal: `żal|żalu|żałuję|${both("rozżalon")}`,
  Tęsknota: "tęsknota|tęsknotę|tęsknię|tęsknił*m",
  Zranienie: `${both("zranion|skrzywdzon")}, ${moves("zabolało|zranił*|rani")}, to mnie? boli, zabolało`,
  Rozczarowanie: `rozczarowanie|zawód|rozczarował*m_się|${both("rozczarowan|zawiedzion")}`,
  Zniechęcenie: `zniechęcenie|rezygnację|${both("zniechęcon|zrezygnowan")}`,
  Beznadzieja: "beznadzieja|beznadzieję|beznadziei|beznadziejność",
  Bezradność: `bezradność|bezradności|bezsilność|bezsilności|${both("bezradn|bezsiln")}`,
  Samotność: `samotność|samotności|samotnie|${both("samotn|osamotnion")}, ${onlyFelt("sam|sama")}`,
  Odrzucenie: onlyFelt(
    `odrzucenie|${both("odrzucon|niechcian|niekochan|opuszczon|porzucon")}`,
  ),
  Wykluczenie: onlyFelt(
    both("wykluczon|pominięt|ignorowan|zignorowan|olan|niewidzialn"),
  ),
  Niedocenienie: `${both("niedocenian|niedocenion")}, ${onlyFelt(both("wykorzystan|lekceważon|zlekceważon"))}`,
  "Poczucie zdrady": onlyFelt(both("zdradzon|oszukan")),
  Pustka: `pustka|pustkę|pustki, ${onlyFelt("pusty|pusta|pusto")}`,
  Odrętwienie: `odrętwienie|obojętność|${both("odrętwiał|otępiał|zobojętniał")}`,
  Złość: `
    złość|złości|złością|gniew|wściekłość|wściekłości|wkurzenie|${both("wściekł|wkurzon|wkurwion|rozzłoszczon|oburzon")}
    ${felt("zły|zła")}, ${reflexive("złoszczę|wściekam|wkurzam|wkurzył*m|wkurwił*m|wściekł*m|zezłościł*m|rozzłościł*m")}
    ${moves("wkurza*|wkurzył*|wkurwia*|wkurwił*|złości|rozzłościł*")}, szlag mnie trafi*, krew mnie zal*
  `,
  Irytacja: `irytacja|irytację|rozdrażnienie|zirytował*m|${both("zirytowan|poirytowan|rozdrażnion")}, ${moves("irytuje|zirytował*|drażni|denerwuje|zdenerwował*")}, mam @adverb? tego? dość|dosyć $`,
  Frustracja: `frustracja|frustrację|frustracji|${both("sfrustrowan")}, ${moves("frustruje")}`,
  Uraza: `uraza|urazę|gorycz|rozgoryczenie|${both("urażon|rozgoryczon|obrażon|dotknięt")}`,
  Nienawiść: "nienawiść|nienawiści",
  Wstręt: `wstręt|obrzydzenie|odrazę|niesmak|brzydzę|${both("zniesmaczon")}`,
  Zazdrość: `zazdrość|zazdrości|zawiść|zazdroszczę|zazdrościł*m|${both("zazdrosn")}`,
  Wstyd: `wstyd|wstydu|wstydem|wstydzę|wstydził*m|zawstydził*m|${both("zawstydzon")}, spalił*m się ze wstydu`,
  Zażenowanie: `zażenowanie|${both("zażenowan|zakłopotan|skrępowan|speszon")}, <mi|mi_się|mi_@degree|@onlyFeltAs głupio|niezręcznie, głupio mi`,
  Upokorzenie: `upokorzenie|poniżenie|${both("upokorzon|poniżon|ośmieszon")}`,
  "Poczucie winy": `poczuci* winy, wyrzuty sumienia, ${onlyFelt("winny|winna|winę")}`,
  Niepewność: `niepewność|niepewności|niepewnie, ${felt(both("niepewn"))}`,
  "Poczucie niższości": `poczuci* niższości, ${onlyFelt(both("gorsz|bezwartościow|niewystarczając"))}`,
  Zagubienie: `zagubienie|mętlik|${both("zagubion|zdezorientowan|skołowan")}`,
  Szok: `szok|szoku|${both("zszokowan|wstrząśnięt")}, ${moves("zamurowało|zatkało")}`,
  Wyczerpanie: `wyczerpanie|zmęczenie|wypalenie|${both("wyczerpan|wykończon|wypalon|zmęczon|padnięt")}`,
  Nuda: `nudę|znudzenie|nudzę_się|${both("znudzon")}`,
  Ulga: "ulga|ulgę|ulgą|ulżyło",
  Spokój: `uspokoił*m_się, ${felt("spokój|spokojny|spokojna|spokojniejsz*")}`,
  Nadzieja: `${onlyFelt("nadzieję")}, pełen|pełna nadziei`,
  Radość: `radość|radości|cieszę|cieszył*m|ucieszył*m|${both("szczęśliw|zadowolon|radosn")}`,
  Ekscytacja: `ekscytacja|ekscytację|${both("podekscytowan")}`,
  Wdzięczność: `wdzięczność|${both("wdzięczn")}`,
  Duma: `duma|dumę|${both("dumn")}`,
  "Pewność siebie": "pewność|pewny|pewna siebie",
  Akceptacja: `${onlyFelt("akceptację")}, ${felt(both("pogodzon"))}`,
};

export const feelingWords = {
  // The commonest feelings, for the patterns that find where a clause begins or a list goes on.
  feeling: `
    smutno|przykro|wstyd|głupio|żal|złość|smutek|lęk|strach|boję|martwię|stresuję|denerwuję
    ${both("smutn|wściekł|wkurzon|zdenerwowan|zestresowan|rozczarowan|samotn|bezradn|załaman")}
    ${both("sfrustrowan|przerażon|zmęczon|zranion|upokorzon|odrzucon|zazdrosn|zawstydzon|przytłoczon")}
  `,
  fear: `
    boję|bałam|bałem|martwię|martwił*m|obawiam|obawiał*m|przestraszył*m|wystraszył*m|stresuję|denerwuję się? @degree|teraz?
    strach|lęk|obawy|obawę|panikę|panikuję|spanikował*m|przerażon*
  `,
  feel: "czuję|czułam|czułem|poczułam|poczułem|odczuwam|odczuwał*m|czuć",
  onlyFeltAs:
    "@feel się? @adverb|wtedy? @degree? @degree?, się @feel @degree?, @feeling i? @degree?",
  feltAs:
    "@onlyFeltAs, jestem|byłam|byłem @adverb? @clitic|na_siebie? @degree? @degree?",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Wished for, foreseen or set phrases.
    @will|@would|być|gdybym @inner? @inner? @degree? @feeling|szczęśliw*|zadowolon*|dumn*
    zły|zła|samotn*|smutn* @person|człowiek|osoba|film|piosenka|historia|wiadomość, na złość, ze|z strachu|zazdrości >że
  `,
  self: `
    ja|jestem|mam|mnie|mi|we_mnie|@myPast|@feel
    boję|martwię|zamartwiam|obawiam|niepokoję|denerwuję|stresuję|panikuję|wstydzę|złoszczę|wściekam|wkurzam
    tęsknię|żałuję|zazdroszczę|cieszę|brzydzę|nudzę
  `,
  others: `
    @other, jest|są|jesteś|był|była|byli|mu|jej|im|jego|ma|mają|miał|miała|czuje|czują|czuł|czuła|poczuł|poczuła
    wygląda|wyglądał|wyglądała|wpadł|wpadła|wydawał|wydawała|chodzi, na|o|do|ode|przeze|dla mnie
  `,
  carriers: `
    @feel, @degree, @adverb, się|to|i|a|oraz|było|jest|mam|aż|w|z|ze|tym|wtedy|potem|nagle|od_razu|przez_to|z_tego_powodu|cały_dzień|cały_czas
    zrobiło|robi|ogarn*|dopadł*|zalał*|wielk*|duż*|siln*|okropn*|potworn*|lekk*|atak|falę|uczucie|poczucie|zarazem|jednocześnie
  `,
};
