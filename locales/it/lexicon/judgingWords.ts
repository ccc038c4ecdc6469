import type { Classes } from "@/types/lexicon";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  // Said of a person, these are labels.
  harsh: `
    stupid*|idiot*|scem*|cretin*|imbecill*|deficient*|inutil*|patetic*|incompetent*|incapac*|fallito|fallita|falliti|perdent*|mediocr*|sfigat*
    brutto|brutta|grasso|grassa|pigr*|debole|deboli|vigliacc*|codard*|egoist*|strano|strana|pazzo|pazza|ridicol*|noios*|imbranat*
    irresponsabil*|insopportabil*|inadeguat*|inferiore|invisibile|insignificante|negato|negata|antipatic*|ingenu*
    bugiard*|ipocrit*|crudel*|tossic*|maleducat*|ingrat*|immatur*|arrogant*|falso|falsa|falsi|false|stronz*|coglion*|manipolat*|impostor*
    fallimento|disastro|nullità|frana|merda|schifo|mostro|buono_a_nulla|buona_a_nulla|caso_perso|palla_al_piede|zimbello
  `,
  poor: `
    cattiv*|pessim*|terribil*|orribil*|orrend*|peggior*|ingiust*|impossibil*|assurd*|inaccettabil*|imperdonabil*|sbagliata
    umiliante|vergognos*|incubo|inferno|catastrofe|perdita_di_tempo|mancanza_di_rispetto|spacciat*|fregat*
  `,
  // Ordinary adjectives, which judge only as a predicate: "è difficile", "non sono brava".
  graded: `
    brav*|buon*|miglior*|meglio|peggio|difficile|facile|giusto|normale|intelligent*|bello|bella|attraente|forte|capace|degn*|important*
    interessante|abbastanza|perfett*|speciale|grave|pericolos*|possibile|sola|vecchi*|lento|lenta|divers*|finit*|sbagliato|portat*
    pront*|responsabile|sensibile|delusione|vergogna|problema|errore|peso|unic*|troppo|uguali|in_grado|indietro
  `,
  verdict: "@harsh, @poor",
  upset: "arrabbiat*|stuf*|stanc*|delus*|offes*|incazzat*|annoiat*|seccat*",
  scheming: `
    ignorando|evitando|giudicando|mentendo|ingannando|tradendo|usando|ridendo|nascondendo|approfittando|manipolando|fingendo
    prendendo_in_giro|parlando_male|parlando_di_me|sparlando
  `,
  quality: `
    talento|futuro|speranza|speranze|rimedio|soluzione|senso|via_di_uscita|fortuna|amici|amiche|valore|diritto|rispetto|forza|scampo|nessuno|carattere
  `,
  fear: "paura|terrore|timore|preoccupa|preoccupat*|spaventa|terrorizza|terrorizzat*",
};
