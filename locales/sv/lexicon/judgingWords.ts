import type { Classes } from "@/types/lexicon";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  // Said of a person, these are labels.
  harsh: `
    dum|dumt|dumma|korkad|korkat|korkade|värdelös*|oduglig*|inkompetent*|patetisk*|ful|fula|tjock|fet|lat|lata|misslyckad
    svag|svaga|tråkig*|jobbig|jobbiga|konstig*|självisk*|egoistisk*|otrevlig*|elak*|taskig*|respektlös*|galen|störd|trasig|knäpp
    oviktig|överflödig|osynlig|opålitlig*|otacksam*|barnslig*|arrogant*|oattraktiv|olämplig|obegåvad|trög|pinsam|kass|usel
    oproffsig*|oärlig*|falsk|falska|feg|naiv|klumpig|äcklig*|motbjudande|löjlig*|ointressant|oansvarig*|överkänslig|oönskad|oälskad|utbytbar|slarvig|hänsynslös*
  `,
  insult: `
    misslyckande|förlorare|loser|idiot*|bluff|bedragare|börda|belastning|fegis|lögnare|monster|vrak|skitstövel|svin|as|egoist|narcissist*
    mes|tönt|pucko|nolla|klant*|hycklare|fiasko|missfoster|ett_skämt|till_besvär|till_last
  `,
  poor: `
    dålig|dåligt|dåliga|sämst|sämsta|hemsk|hemska|hemskt|fruktansvärd|meningslös*|hopplös|hopplöst|omöjlig*|orättvis*|lönlöst|kört|körd
    outhärdlig*|oacceptabel*|oförlåtlig*|fel|katastrof|mardröm|slöseri|helvete|skit|förgäves|bortkastat|förstört|förstörd
  `,
  // Ordinary adjectives, which judge only as a predicate.
  graded: `
    bra|bättre|värre|svår|svårt|lätt|rättvis*|normal*|okej|smart*|intelligent|snygg*|vacker|attraktiv|duktig*|stark|värd|värt|viktig*
    intressant|rolig|perfekt|lyckad|farlig*|annorlunda|långsam|gammal|allvarlig*|välkommen|omtyckt|älskad|pinsamt|jobbigt|typiskt|tillräcklig*|otrogen
  `,
  verdict: "@harsh, @insult, @poor",
  calamity: `
    misslyckas|kugga|förlora|dö|sluta|skratta|hata|lämna|sparken|sparka|dumpa|förstöra|sabba|ångra|döma|märka|upptäcka|avslöja*|tycka|tro|tänka|bli|hända|bort_mig|åt_helvete|åt_skogen|fel|dåligt
  `,
  upset:
    "arg|arga|sur|sura|irriterad*|besviken|besvikna|trött|trötta|less|missnöjd*",
  quality:
    "talang|framtid|chans|mening|idé|värde|vänner|respekt|tur|val|hopp|aning|disciplin|kontroll|rätt|utväg|ryggrad|karaktär|roll",
  fear: "rädd|livrädd|jätterädd|orolig|jätteorolig|nervös|oroar_mig|oroade_mig|ångest|panik",
  assault: `
    slog|slår|slagit|slå|sparkade|sparkar|sparkat|ströp|stryper|strypt|knuffa*|misshandla*|hotade|hotar|hotat|våldt*|tvinga*
    förgrep|förgriper|tafsa*|förfölj*|attacker*|överföll|örfila*|skada|skadar|skadade
  `,
};
