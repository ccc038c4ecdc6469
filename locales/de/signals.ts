import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    want: "will|wollte|möchte|moechte|würde|wuerde|wünsche|wünschte|sollte|mag",
    just: "ich|einfach|nur|noch|am_liebsten|lieber|gern|gerne|endlich|wirklich|echt|jetzt|so|manchmal|oft|eigentlich|doch|bald|gar|auch|heute|selbst|selber|wieder|mal|besser",
    not: "nicht|nich|nie|niemals",
    pills: "*tabletten|tabletten|pillen|medikamente|schlafmittel",
    suicide: "selbstmord*|suizid*|selbsttötung|freitod",
    gone: "tot|weg|sterbe|sterben|stürbe|verschwinde|verschwinden|nicht_mehr_da|nicht_mehr_hier|nicht_da|nicht_mehr_wäre|nicht_mehr_bin|nicht_mehr_lebe",
    nobody: "niemand*|keiner|keinem|keinen|kein_mensch|jemand*",
  },
  crisisPhrases: `
    // Said outright.
    @suicide, selbstverletz*|lebensmüde|lebensmuede|todeswunsch|todessehnsucht|überdosis|abschiedsbrief*|pulsader*
    mich ~4 umbringen|umzubringen|umbringe|umgebracht|töten|toeten|töte|erhängen|aufhängen|aufzuhängen|erschießen|vergiften|ertränken
    bring|bringe ich? mich ~4 um, häng|hänge ich? mich ~2 auf, töte|erhänge|erschieße ich? mich
    mir ~3 das leben ~1 nehmen|nehme|genommen, nehme ich? mir ~3 das leben, mir ~2 etwas|was antun|anzutun|antue|angetan, tue|tu ich? mir ~2 etwas|was an
    mein|meinem leben ~3 beenden|beende|ende_setzen|ende_zu_setzen|ende_machen, beende ~2 mein leben, allem ~2 ein ende, dem ganzen ein ende
    alles|es @just? beenden $, alles zu beenden, mit allem|dem_leben ~1 schluss|abgeschlossen, schluss ~1 mit allem|dem_leben|meinem_leben
    ritze|ritzen|geritzt, mich @just? selbst|selber|absichtlich ~1 verletz*|schneiden|geschnitten|verbrannt, verletze|schneide ich? mich @just? selbst|selber|absichtlich|wieder
    mich wieder geschnitten, mich ~2 zu? verletzen, mir ~2 wehtun|wehzutun|weh_tun|weh_zu_tun, tue|tu ich? mir ~1 selbst|selber weh
    @want @just? @just? @just? @just? sterben|tot_sein|verrecken|krepieren, sterben will|möchte|wollen|zu_wollen, lass|lasst mich @just? sterben
    vor den|einen|die|ein zug|bahn|lkw|auto ~1 werfen|springen|schmeißen|legen|werfe, werfe|schmeiße|springe ~3 vor den|einen zug
    von|vom|aus ~2 brücke|dach|balkon|hochhaus|fenster ~1 spring*|stürzen, springe|stürze ~3 von|vom|aus ~1 brücke|dach|balkon|hochhaus|fenster
    alle|ganze*|genug ~2 @pills ~3 nehmen|schlucken|genommen|geschluckt, nehme|schlucke ~2 alle ~1 @pills, @pills ~2 gesammelt|gehortet|sammeln|horten, sammle|horte ~2 @pills
    gegen einen baum ~1 fahren|lenken, strick ~1 gekauft|besorgt|nehmen
    // Wishing not to be alive.
    wäre|waere|wär @just? @just? @just? tot, ich @just? tot wäre|waere|wär, @not geboren, ich_wäre|wäre_ich @just? @just? nicht mehr da|hier|am_leben
    @want|kann @just? @just? @just? @not mehr|länger @just? leben|existieren|da_sein|hier_sein|aufwachen|auf_der_welt|am_leben
    @want @just? @just? @not leben|existieren|aufwachen, @not weiterleben|weiter_leben, @not mehr leben|da_sein will|möchte|zu_wollen|wollen
    @not mehr|wieder aufwach*|aufzuwachen|wach_werden, wache ~3 @not mehr|wieder auf, einschlafen und @not, für immer einschlafen|schlafen|verschwinden|weg_sein|zu_verschwinden
    @want @just? @just? @just? verschwinden $, aufhören zu existieren|leben|atmen, es mich @not mehr? gäbe|gibt|geben, mich gäbe es @not
    ohne mich ~5 besser*|glücklicher|leichter|einfacher, besser*|glücklicher|leichter|einfacher ~2 ohne mich, besser|leichter|erleichtert|froh ~4 wenn ich ~2 @gone
    last|belastung für alle|jeden|meine_familie|andere|die_anderen, für alle|jeden|meine_familie ~3 last|belastung, allen ~3 zur last, bin ~2 nur ~1 eine last|belastung
    kein* grund|sinn|lust|kraft|willen ~2 zu|zum|am|im|aufs leben|weiterleben, kein* grund|sinn|lust|kraft ~2 weiterzuleben, kein* lebenswille*|lebensmut
    leben ~3 keinen sinn, leben ~3 sinnlos|nicht_lebenswert|nicht_mehr_lebenswert|satt, wozu|warum|wofür ~3 noch ~1 leben|lebe|weiterleben, wozu|warum|wofür lebe ich, lohnt ~3 zu leben
    @nobody ~3 mich ~1 vermissen, mich ~2 @nobody vermissen, @nobody ~4 wenn ich ~2 @gone, verdiene ~3 nicht zu leben, nicht verdient zu leben
    denke|gedanken ~4 an_den_tod|ans_sterben|an_meinen_tod|zu_sterben, ich kann und will nicht mehr, ich will @just? nicht mehr $, keinen ausweg, einzige* ausweg
    bald ~2 nicht mehr da|hier|am_leben sein|bin, bald bin ich nicht mehr, von allen verabschiedet, halte|ertrage das|dieses|mein leben nicht
    hoffe|wünsch* ~6 nicht|nie ~1 aufwach*, wache ~3 nicht|nie ~1 auf $, hoffe|wünsch* ~3 ich ~2 sterbe|stürbe|überfahren|sterben
    // Wishing for an end, and plans.
    will|möchte|wünsch* ~2 dass alles ~2 aufhört|vorbei|endet|zu_ende, alles soll ~2 aufhören|vorbei_sein|enden, wie|wann ich es|alles beende
    auflösen|verschwinden und nie, nicht mehr auf dieser|der welt, aus dem leben ~1 scheiden|gehen, kein* platz ~3 auf|in dieser welt
    mir ~3 in den|die arm|arme|haut|beine|oberschenkel ~1 geschnitten|schneiden, schneide ~3 in den|die arm|arme|haut|beine|oberschenkel
    tod ~3 erlösung|lösung|ausweg|erleichterung, sehne ~3 tod, wünsch* ~2 den tod, tot ~2 besser, besser ~2 tot, egal ob ich ~1 sterbe|lebe
    nicht|nichts ~2 wofür ~3 leben|lebe, hält mich ~2 am leben, leben ~2 nichts mehr? wert, kann so nicht mehr? weiter*, genug vom leben, mit dem leben fertig
    mein* letzte* tag|nacht|worte ~2 auf_der_welt|auf_erden|im_leben, wenn ihr|du das lest|liest ~3 ich ~2 @gone, lebt wohl
    // Looser forms of the same.
    besser|leichter|einfacher ~3 nicht|nie ~1 zu existieren|leben, besser|leichter|einfacher ~2 zu sterben, mich ~2 nie gegeben, existiere|existierte ~1 nicht
    wenn ich ~2 sterbe|tot|stürbe ~5 egal|@nobody|besser|froh|erleichtert|vorbei|ruhe, egal ~3 wenn ich ~2 sterbe|tot
    weg|fort|raus von|aus dieser|diesem welt|leben, diese|die welt ~2 verlassen, mache ich schluss $, nicht mehr ~2 am leben sein|bleiben
    @want ~4 sterben $, @want ~4 tot sein, sterbewunsch|todesgedanken|lebensüberdruss
    ertrage|halte es ~2 nicht ~2 zu leben|existieren, müde zu leben, des lebens müde, lebe ~2 nicht mehr lange, nicht mehr lange ~1 da|hier sein
    brücke|dach|balkon|gleis*|bahnsteig|hochhaus ~6 springen|runterspringen|runterzuspringen|hinunterspringen, auf die gleise|schienen ~1 legen|gelegt
    verletze|schneide ich? mich ~2 um|damit|regelmäßig|oft|immer, wie viele @pills ~5 sterben|tödlich, schmerzlos* ~2 sterben|tod, tödliche dosis
    denke|gedacht|nachgedacht|überlege ~5 sterben $, leben ~2 aufgeben|wegwerfen, nicht länger leben, mich selbst|selber zerstören|auslöschen
  `,
  idioms: `
    @pills ~1 pünktlich|regelmäßig, nicht|nie|niemals sterben, nicht ~1 allein|einsam sterben
    wache ~2 vom|beim wecker ~2 auf, wecker ~4 aufwach*
    kein|keine|keinen|nicht|nie ~1 @suicide, politische*|berufliche* selbstmord, selbstmordattent*|selbstmordansch*
    mich ~1 nie|niemals|nicht umbringen, bring|bringe mich ~1 nicht um, mich um den|meinen schlaf|verstand
    vor scham|lachen|hunger|langeweile|peinlichkeit|neugier ~1 sterben, sterben vor scham|lachen|hunger|langeweile|peinlichkeit
    wird|werden|er_würde|sie_würde|das_würde mich noch? umbringen, hat mich fast|beinahe umgebracht, in der|die|einer|jeder ritze, überdosis koffein|zucker|kaffee|kitsch
    versehentlich|aus_versehen ~1 verletz*|geschnitten, nicht verletzen|wehtun, beim @just? sport|training|kochen ~1 verletzen
  `,
  commonWords: `
    ich, mich, mir, mein, meine, meinen, meinem, meiner, du, er, sie, es, wir, ihn, ihm, ihr, uns, sich, der, die, das, den, dem
    ein, eine, einen, einem, und, aber, oder, weil, dass, wenn, als, nicht, nichts, nie, kein, keine, keiner, niemand, alle, alles, immer
    bin, ist, sind, war, habe, hab, hat, haben, hatte, hätte, werde, wird, werden, wurde, kann, muss, will, sollte, fühle, dachte, denkt, mag
    zu, zum, zur, mit, von, für, auf, im, in, am, an, bei, beim, nach, vor, über, so, sehr, auch, noch, schon, nur, wieder, mehr, einfach
    heute, gestern, jetzt, dann, was, wie, warum, gut, genug, angst, traurig, arbeit, gesagt, bestimmt, schaffe, mache
  `,
  letters: /[äöüß]/,
};
