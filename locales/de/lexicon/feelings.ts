import type { FeelingPatterns } from "@/types/lexicon";

// Words such as "allein" and "leer" name a feeling only with "sich fühlen".
function felt(words: string): string {
  return `<@feltAs ${words}, ${words} >@feel|und_@word_@feel`;
}

const names = {
  Angst:
    "angst|ängste|ängstlich*|verängstigt|furcht|schiss|todesangst|fürchte_mich|gefürchtet|*angst",
  Sorge: "sorge|sorgen|besorgt|beunruhigt|beunruhigend",
  Nervosität: "nervös*|nervosität|aufgeregt|lampenfieber",
  Panik: "panik|panisch*",
  Unruhe: "unruhig|unruhe|rastlos|aufgewühlt|ungeduldig",
  Anspannung: "angespannt|anspannung",
  Stress: `gestresst|stress|stresst, ${felt("unter_druck")}`,
  Überforderung: "überfordert|überforderung|überwältigt|überlastet",
  Traurigkeit:
    "traurig|trauriger|traurigkeit|todtraurig|unglücklich|betrübt|zum_heulen",
  Niedergeschlagenheit: `niedergeschlagen*|deprimiert|depressiv|bedrückt|down|geknickt|am_boden_zerstört, ${felt("schlecht|mies|elend|furchtbar|schrecklich|beschissen|scheiße")}`,
  Trauer: "trauer|trauere|kummer|liebeskummer",
  Verletztheit: "verletzt|tut_weh|tat_weh|wehgetan|weh_getan",
  Kränkung: `gekränkt|kränkt|kränkung, <bin|war|@feltAs beleidigt`,
  Enttäuschung: "enttäuscht|enttäuschung",
  Mutlosigkeit: "entmutigt|mutlos*|resigniert",
  Hoffnungslosigkeit: `hoffnungslosigkeit, <ich_bin|ich_war hoffnungslos, ${felt("hoffnungslos")}`,
  Verzweiflung: "verzweifelt|verzweiflung|verzweifle",
  Hilflosigkeit: `hilflos*|machtlos*|ohnmacht, ${felt("ohnmächtig|ausgeliefert|gefangen")}`,
  Einsamkeit: `einsam|einsamkeit, ${felt("allein|alleine|isoliert|verlassen|alleingelassen|allein_gelassen")}`,
  Zurückweisung: felt(
    "abgelehnt|zurückgewiesen|ungeliebt|unerwünscht|abgewiesen",
  ),
  Ausgrenzung: felt(
    "ausgeschlossen|ausgegrenzt|ignoriert|übergangen|unsichtbar|übersehen",
  ),
  Verrat: felt("verraten|betrogen|hintergangen|ausgenutzt|benutzt"),
  Leere: `innerlich_leer|innere_leere, ${felt("leer|taub|betäubt")}, <eine|diese leere`,
  Wut: "wut|wütend*|zorn|zornig|sauer|stinksauer|stinkwütend|angepisst|empört|rasend",
  Ärger:
    "verärgert|ärgerlich|geärgert|ärgere|ärgert|ärgerte|genervt|nervt|gereizt|regt_mich",
  Frust: "frust|frustriert|frustration|frustrierend",
  Groll: "groll|verbittert|verbitterung",
  Hass: "voller_hass|hasserfüllt",
  Ekel: "ekel|angeekelt|angewidert|ekle|ekelt|geekelt",
  Eifersucht: "eifersucht|eifersüchtig",
  Neid: "neid|neidisch",
  Scham: "scham|schäme|schämte|geschämt|beschämt",
  Verlegenheit: "verlegen|verlegenheit|peinlich_berührt, <@toMe peinlich",
  Demütigung: `gedemütigt|demütigung|erniedrigt, ${felt("bloßgestellt|blamiert")}`,
  Schuld: "schuldig|schuldgefühl*|schlechtes_gewissen|gewissensbisse",
  Reue: "reue|bereue|bereut",
  Unsicherheit: "unsicher|unsicherheit|verunsichert",
  Minderwertigkeit: felt("minderwertig|klein|unzulänglich|unterlegen"),
  Wertlosigkeit: felt("wertlos"),
  Verwirrung: `verwirrt|verwirrung|ratlos|durcheinander, ${felt("verloren")}`,
  Schock: "schock|schockiert|geschockt|entsetzt|fassungslos|erschrocken",
  Unbehagen: "unwohl|unbehagen|unbehaglich|mulmig",
  Erschöpfung: `erschöpft|erschöpfung|ausgelaugt|ausgebrannt|kraftlos|fix_und_fertig, ${felt("müde")}`,
  Langeweile: "langeweile|gelangweilt|langweile",
  Sehnsucht: "sehnsucht|heimweh",
  Erleichterung: "erleichtert|erleichterung",
  Ruhe: "ruhiger|beruhigt|entspannt|gelassener, <bin|war|@feltAs ruhig|gelassen",
  Hoffnung: "hoffnungsvoll|optimistisch",
  Zuversicht: "zuversicht*|selbstsicher|selbstbewusst",
  Freude: "froh|glücklich|freude|freue|freute|gefreut|fröhlich|begeistert",
  Zufriedenheit: "zufrieden",
  Dankbarkeit: "dankbar*",
  Stolz: "stolz",
  Akzeptanz: "akzeptanz",
};

export const feelingWords = {
  // Every word that names a feeling by itself.
  feeling: Object.values(names)
    .flatMap((patterns) => patterns.split(","))
    .filter((pattern) => !/[<>]/.test(pattern))
    .join(),
  feel: "fühle|fühlte|fühlen|fühlten|gefühlt",
  feltAs:
    "@feel ich? mich @shade? @shade? @shade?, @feeling und? @degree?, @feel ich? mich @shade? @word und @degree?",
  toMe: "mir ist|war? das|es? @shade? @shade?",
  feelingAhead: "das|es? @shade? @shade? @shade? @feeling|peinlich",
  feelingVerb:
    "schäme|schämte|ärgere|ärgert|ärgerte|freue|freute|nervt|stresst|kränkt|bereue|fürchte|sorge",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    @feelingVerb ~3 nicht|nie, angst|sorgen habe|hatte|mache ich ~1 nicht|keine
    // Wished for, foreseen or set phrases.
    @feeling sein|werden|wäre|zu_sein, @would ~3 @feeling, wenn ich ~2 @feeling, eine @word? enttäuschung >für|bin, bin ~3 eine enttäuschung
    sorgen|sorge für|dafür, am|an_der|beim @word verletzt, das|den|die knie|fuß|hand|arm|rücken ~1 verletzt, kopf|bauch|rücken|knie tut|tat weh
    ich habe ihn|sie|alle|@determiner_@word ~2 enttäuscht|verletzt|verärgert|geärgert|genervt|gekränkt|beruhigt
  `,
  self: `
    ich|wir, meine >@feeling, <!@preposition mich|mir >@feelingAhead, mir ist|war
    macht|machte|machen|@feelingVerb|verletzt|enttäuscht|frustriert|überfordert|verunsichert|beunruhigt|regt mich|mir
  `,
  others: `
    <!@preposition er|sie|du|ihn|ihm|alle|niemand|keiner|jemand|sich
    <!@preposition|@preposition_@determiner @person, ^ @determiner? @word? @word >ist|sind|war|waren|hat|hatte|wirkte|schien|wurde
  `,
  carriers: `
    @feel, @shade, bin|war|waren|ist|sind|habe|hatte|hat|wurde|werde|geworden|gewesen|bekam|bekomme|bekommen|kriege|gekriegt
    mache|macht|machte|gemacht|spüre|spürte|empfinde|empfand|mich|mir|uns|und|oder|aber|es|das|was|ein|eine|wenig|solche|große*|riesige*
    voller|innerlich|darüber|davor|davon|dafür|deshalb|darauf|daraufhin|auf|zugleich|gleichzeitig|in_dem_moment|den_ganzen_tag|totale|richtige|panische|furchtbare|schreckliche
  `,
};
