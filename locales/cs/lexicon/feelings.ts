import type { FeelingPatterns } from "@/types/lexicon";

// Gives adjectives in both genders and as spoken: smutný, smutná and smutnej.
function all(stems: string): string {
  return stems.replace(/[^|]+/g, "$&ý|$&á|$&ej");
}

// Words such as "odmítnutá" also tell of events, unless the verb is "cítit".
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// A verb that does something to the writer, with "mě" on either side.
function moves(verbs: string): string {
  return `${verbs} to? mě, mě to? @degree? ${verbs}`;
}

// A reflexive verb in the writer's past tense.
function did(stems: string): string {
  const verbs = stems.replace(/[^|]+/g, "$&|$&a");
  return `${verbs} jsem se, jsem se @degree? ${verbs}`;
}

const names = {
  Úzkost: `úzkost|úzkosti|úzkostí|úzko|tíseň|${all("úzkostn")}`,
  Obavy: `obavy|obavu|obávám|starosti|starost|${all("ustaran|znepokojen")}, ${moves("trápí|znepokoj*")}`,
  Nervozita: `nervozita|nervozitu|nervózní|nervozní|trému|nervy|znervózněl*|${all("vynervovan|rozklepan")}`,
  Strach: `strach|strachu|strachy|strachem|bojím|hrůzu|${all("vyděšen|vystrašen")}, ${did("bál|lekl|vyděsil")}, ${moves("děsí|vyděsil*")}`,
  Panika: "panika|paniku|panice|paniky|panikařím|panikařit|zpanikařil*",
  Stres: `stres|stresu|napětí|stresuju|stresuji|${all("vystresovan|napjat")}, ${moves("stresuje")}`,
  Zahlcení: `zahlcení|${all("zahlcen|přetížen|zavalen")}, je toho na mě moc`,
  Smutek: `smutek|smutku|smutno|smutně|${all("smutn|nešťastn")}, je|bylo mi do breku|pláče, chce|chtělo se mi brečet, ${moves("rozesmutn*")}`,
  Lítost: `lítost|líto|lituju|lituji, ${moves("mrzí|mrzelo|zamrzelo")}`,
  Sklíčenost: `skleslost|depku|depce|${all("sklíčen|sklesl|zdeptan|deprimovan")}, na dně, <@feltAs|je_mi|bylo_mi mizerně|hrozně|strašně|příšerně|špatně $, ${felt("mizerně")}`,
  Zoufalství: `zoufalství|zoufale|${all("zoufal|zdrcen|zničen")}`,
  Stesk: "stesk|stýská|stýskalo|žal|zármutek",
  Ublížení: `${all("ublížen|dotčen")}|ublíženě, ${felt(all("zraněn"))}, ${moves("ranil*|zabolelo|zranilo")}, to? mě to? @degree? dotklo, dotklo se mě, to @degree? bolí|bolelo, bolí|bolelo mě? to`,
  Zklamání: `zklamání|zklamaně|${all("zklaman")}, ${moves("zklamalo")}`,
  Rezignace: `rezignace|rezignaci|${all("rezignovan|demotivovan")}`,
  Beznaděj: `beznaděj|beznaděje|beznaději, ${felt("beznadějně")}`,
  Bezmoc: `bezmoc|bezmoci|bezmocně|bezradně|bezradnost|${all("bezmocn|bezradn")}`,
  Osamělost: `osamělost|osaměle|samotu|${all("osaměl|osamocen")}, ${felt("sám|sama")}`,
  Odmítnutí: felt(
    `odmítnutě|opuštěně|${all("odmítnut|nechtěn|nemilovan|opuštěn")}`,
  ),
  Vyloučení: felt(
    `odstrčeně|${all("vyloučen|odstrčen|vynechan|přehlížen|ignorovan")}`,
  ),
  Nedocenění: `nedoceněně|${all("nedoceněn")}, ${felt(all("využit|využívan"))}`,
  Nepochopení: all("nepochopen"),
  Zrada: felt(`zradu|zrazeně|${all("zrazen|podveden")}`),
  Prázdnota: `prázdnota|prázdnotu|prázdno, ${felt(`prázdně|${all("prázdn")}`)}`,
  Otupělost: `otupělost|apatie|apatii|${all("otupěl|apatick")}`,
  Vztek: `
    vztek|vzteku|vzteky|zlost|hněv|naštvání|zuřím|zlobím|${all("naštvan|nasran|vytočen|rozzloben|vztekl|rozčilen|rozzuřen")}
    ${did("naštval|rozčílil|rozzlobil|vytočil|zlobil")}, zuřil|zuřila jsem, ${moves("štve|štvalo|naštval*|nasral*|sere|vytáčí|vytočil*|rozčiluje|rozčílil*")}
  `,
  Podráždění: `podráždění|${all("podrážděn|otráven")}, ${moves("irituje|dráždí")}, leze mi to? na nervy, mám toho @degree? dost|plné_zuby`,
  Frustrace: `frustrace|frustraci|frustrovaně|${all("frustrovan")}, ${moves("frustruje")}`,
  Křivda: `křivdu|hořkost|ukřivděně|${all("ukřivděn|uražen|zahořkl")}, ${moves("urazil*")}`,
  Nenávist: "nenávist|nenávisti",
  Znechucení: `znechucení|odpor|${all("znechucen|zhnusen")}`,
  Žárlivost: "žárlivost|žárlím, žárlil|žárlila jsem, jsem žárlil|žárlila",
  Závist: "závist|závidím, záviděl|záviděla jsem",
  Stud: `stud|studu|hanba|hanbou|stydím|stydno|${all("zahanben")}, ${did("styděl|zastyděl")}`,
  Trapnost: "trapně|rozpaky, v rozpacích, <mi|mi_@degree trapno|blbě",
  Ponížení: `ponížení|poníženě|${all("ponížen|pokořen")}`,
  Vina: `pocit* viny, výčitky svědomí?, špatné svědomí, provinile, ${felt("vinu|vinen|vinna|vinná|vinný")}`,
  Nejistota: `nejistota|nejistotu|nejistě|${all("nejist")}`,
  Méněcennost: `méněcennost*|méněcenně, ${felt(all("méněcenn"))}`,
  Zmatek: `zmatení|zmateně|${all("zmaten")}, ${felt(`zmatek|ztraceně|${all("ztracen")}`)}`,
  Šok: `šok|šoku|${all("šokovan|otřesen|zaskočen")}, ${moves("šokoval*")}`,
  Neklid: `neklid|${all("neklidn|rozrušen|rozhozen")}`,
  Vyčerpání: `vyčerpání|únavu|vyhoření|vyčerpaně|unaveně|${all("vyčerpan|unaven|vyhořel|vyšťaven|utahan")}`,
  Nuda: `nudu|nudím|${all("znuděn")}`,
  Úleva: "úleva|úlevu|ulevilo",
  Klid: `${all("klidn")}|klidnější, ${felt("klid|klidně")}, ${did("uklidnil")}`,
  Naděje: `${felt("naději")}, ${all("pln")} naděje`,
  Radost: `radost|radosti|šťastně|${all("šťastn|spokojen")}, ${moves("potěšil*")}`,
  Nadšení: `nadšení|těším|${all("nadšen")}`,
  Vděčnost: `vděčnost|vděk|${all("vděčn")}`,
  Hrdost: `hrdost|${all("hrd|pyšn")}`,
  Sebedůvěra: `sebejistě|${all("sebejist")}, ${felt("sebedůvěru|sebevědomě")}`,
  Smíření: `smíření|${all("smířen")}`,
};

export const feelingWords = {
  // The commonest feelings, for the patterns that find where a clause begins or a list goes on.
  feeling: `
    smutno|líto|trapně|úzko|stud|vztek|smutek|úzkost|strach|nervózní|provinile|osaměle|bezmocně|ve_stresu|v_šoku|na_dně
    ${all("smutn|naštvan|nasran|vytočen|vystresovan|zklaman|osaměl|bezmocn|zoufal|nešťastn|podrážděn|otráven|bezradn")}
    ${all("frustrovan|vyděšen|unaven|vyčerpan|ponížen|odmítnut|zahlcen|zmaten|zdrcen|vztekl|nejist|znechucen|šťastn")}
  `,
  fear: `
    bojím|obávám|děsím se?, bál|bála|lekl|lekla jsem? se?
    strach|obavy|obavu|hrůzu|úzkost|paniku|panikařím|zpanikařil*|nervózní
  `,
  feel: "cítím|cítil|cítila|pocítil|pocítila|připadám|připadal|připadala",
  feltAs: "@feel jsem? se|si? @adverb? @degree? @degree?, @feeling a? @degree?",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Wished for, foreseen or set phrases.
    @will|bych|být|kdybych @inner? @inner? @degree? @feeling|spokojen*|hrd*
    smutn*|šťastn*|klidn*|zničen* film|píseň|příběh|zpráva|konec|den|život, na starosti|starost, dělá* radost
  `,
  self: `
    já|jsem|mám|mě|mi|ve_mně|cítím|připadám
    bojím|obávám|stresuju|stresuji|panikařím|stydím|zlobím|zuřím|lituju|lituji|závidím|žárlím|těším|nudím
    @past jsem, jsem @inner? @inner? @past
  `,
  others: `
    @other, je|jsou|jsi|byl|byla|byli|mu|jí|jim|má|mají|měl|měla|cítí|vypadá|vypadal|vypadala|tvářil*|dostal|dostala
    na|o|do|ode|pro|ze mě
  `,
  carriers: `
    @feel, @degree, @adverb, se|si|to|a|i|je|bylo|byl|byla|měl|měla|dostal|dostala|až|v|ve|z_toho|toho|pak|potom|najednou|hned|kvůli_tomu|celý_den
    přepadl*|zaplavil*|popadl*|chytl*|udělalo|začal*|velk*|siln*|hrozn*|strašn*|obrovsk*|šílen*|pocit|záchvat|zároveň
  `,
};
