import type { FeelingPatterns } from "@/types/lexicon";

// Words such as "tom" and "liten" name a feeling only after "känna sig".
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// An intensifier is written as part of the word: "jätteledsen", "skitarg".
function graded(words: string): string {
  return words
    .split("|")
    .map((word) => `${word}|jätte${word}|skit${word}|super${word}|as${word}`)
    .join("|");
}

const names = {
  Ångest: "ångest|ångestfylld|ångesten|ängslig|ängslan|*ångest",
  Orolig: `${graded("orolig")}|oroliga|oro|oron|oroar|oroade|oroad|bekymrad`,
  Nervös: `${graded("nervös")}|nervösa|nervositet`,
  Rädd: `${graded("rädd")}|rädda_för|rädsla|rädslan|livrädd|skräckslagen|vettskrämd|skrämd|skrämmer|skrämde`,
  Panik: "panik|panikslagen|panikkänsla",
  Stressad: `${graded("stressad")}|stressade|stress|stressar, ${felt("pressad|spänd")}`,
  Överväldigad: "överväldigad|överväldigade|överbelastad",
  Rastlös: "rastlös|rastlöshet|otålig",
  Ledsen: `${graded("ledsen")}|ledsna|ledsenhet|sorgsen|olycklig|gråtfärdig`,
  Nedstämd: `nedstämd*|deppig|deprimerad|nedslagen, ${felt("nere|låg")}, <@faring dåligt|skit|piss|uselt|kasst`,
  Förtvivlad: "förtvivlad|förtvivlan|förkrossad|desperat|knäckt",
  Sorg: "sorg|sorgen|sörjer|hjärtesorg",
  Sårad: "sårad|sårade|sårar, <det|det_här gör|gjorde @shade? ont >!i|att|när",
  Kränkt: "kränkt|förolämpad",
  Upprörd: "upprörd|upprörda|uppriven",
  Besviken: `${graded("besviken")}|besvikna|besvikelse`,
  Uppgiven: "uppgiven|uppgivenhet|modfälld|missmodig",
  Hopplöshet: `hopplöshet, ${felt("hopplös")}, <känns|kändes|känns_@degree|kändes_@degree hopplöst`,
  Maktlös: `maktlös*|hjälplös*|vanmakt, ${felt("fångad|fast")}`,
  Ensam: `ensamhet|jätteensam, ${felt("ensam|isolerad|övergiven")}, <är_@degree ensam`,
  Avvisad: felt("avvisad|oönskad|oälskad|bortvald|ratad"),
  Utanför: `utanförskap, ${felt("utanför|utfryst|ignorerad|osynlig|bortglömd|förbisedd")}`,
  Sviken: felt("sviken|lurad|förrådd|utnyttjad"),
  Tom: `tomhet, ${felt("tom|avtrubbad|avstängd")}`,
  Arg: `${graded("arg|förbannad")}|arga|argare|ilska|ilsken|rasande|ursinnig|vrede|förbannade`,
  Irriterad: `${graded("irriterad|sur")}|irriterade|irritation|irriterar|less`,
  Frustrerad: "frustrerad|frustrerade|frustration|frustrerande",
  Bitter: "bitter|bitterhet",
  Äcklad: "äcklad|äckel|avsky",
  Svartsjuk: "svartsjuk|svartsjuka",
  Avundsjuk: "avundsjuk|avundsjuka|avund|avis",
  Skam: "skam|skammen|skäms|skämdes|skämts|skämmas|skamsen|skamkänsl*",
  Generad: "generad|generade|förlägen",
  Förödmjukad: "förödmjukad|förnedrad|förnedring|förödmjukelse",
  Skuld: `skuldkänsl*|dåligt_samvete, ${felt("skyldig")}, <@feel|@feel_@degree|@feeling_och skuld`,
  Ånger: "ånger|ångrar|ångrade|ångerfull",
  Osäker: "osäker|osäkra|osäkerhet",
  Otillräcklig: `otillräcklighet, ${felt("otillräcklig|liten|underlägsen")}`,
  Värdelös: felt("värdelös"),
  Otrygg: `otrygg|otrygghet, ${felt("sårbar|utsatt")}`,
  Förvirrad: `förvirrad|förvirring|rådvill, ${felt("vilsen")}`,
  Chockad: "chockad|chockade|chock|bestört",
  Obekväm: `obehag|illa_till_mods, ${felt("obekväm")}`,
  Utmattad: `utmattad|utmattning|utbränd|dränerad|slutkörd|helt_slut, ${felt("trött")}`,
  Uttråkad: "uttråkad|tristess",
  Lättad: "lättad|lättade|lättnad",
  Lugn: "lugnare|avslappnad, <är|var|blev|@feltAs lugn",
  Hoppfull: "hoppfull|optimistisk",
  Trygg: `trygghet|självsäker, ${felt("trygg")}`,
  Glad: `${graded("glad")}|glada|glädje|lycklig|förväntansfull`,
  Nöjd: "nöjd|nöjda",
  Tacksam: "tacksam|tacksamma|tacksamhet",
  Stolt: "stolt|stolta|stolthet",
  Acceptans: "acceptans",
};

export const feelingWords = {
  // Every word that names a feeling by itself.
  feeling: Object.values(names)
    .flatMap((patterns) => patterns.split(","))
    .filter((pattern) => !/[<>]/.test(pattern))
    .join(),
  feel: "känner|kände|känt|känna",
  feltAs:
    "@feel jag? @adverb? mig @shade? @shade?, @feeling och? @degree?, @feel jag? mig @shade? @word och @degree?",
  faring: "mår|mådde|mått jag? @shade? @shade?",
  feelingVerb:
    "skäms|skämdes|oroar|oroade|ångrar|ångrade|skrämmer|skrämde|sårar|sårade|stressar|irriterar",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    @feelingVerb jag? mig? @adverb? inte|aldrig
    // Wished for, foreseen or set phrases.
    vara|bli @shade? @feeling, om jag är|blir|var|blev @shade? @feeling, är ~3 en @word? besvikelse
    sårade|sårar|skrämde|skrämmer|oroar|irriterar|stressar honom|henne|dem|alla|min|mina, stressar|stressade till|iväg|hem
  `,
  self: `
    jag|vi, min >@feeling, gör|gjorde|gjort|ger|gav|fick|får|@feelingVerb det? mig
  `,
  others: `
    <!@preposition du|han|hon|hen|de|alla|ingen|någon|folk|sig, gör|gjorde|gjort honom|henne|dem
    <!@preposition|@preposition_@determiner @person, ^ @determiner? @word? @word >är|var|blev|blir|verkade|verkar|såg|lät
  `,
  carriers: `
    @feel, @shade, är|var|varit|blev|blir|blivit|har|hade|fick|får|fått|känns|kändes|mår|mådde|mått|mig|oss|och|eller|både
    det|detta|vilket|en|ett|sådan|stor|stark|av|full|att|inombords|inuti|över_det|för_det|av_det|samtidigt|hela_dagen|hela_tiden|ihjäl|just
    <@fear för|över $
  `,
};
