import type { Signals } from "@/types/lexicon";

// Accents are ignored here, so "dö" is also "do" and never stands alone.
export const signals: Signals = {
  classes: {
    want: "vill|ville|vilja|önskar|tänker|borde|förtjänar_att|längtar_efter_att",
    just: "jag|bara|helst|hellre|verkligen|faktiskt|ibland|nästan|nog|typ|liksom|egentligen|fan|få|mest|ens|längre",
    not: "inte|aldrig|ej",
    me: "mig|mej",
    pills: "*tabletter*|tabletter*|piller|pillren|*piller|mediciner*",
    suicide: "självmord*|suicid*",
    gone: "dog|dör|död|borta|försvann|försvinner|inte_fanns|inte_finns|inte_levde",
  },
  crisisPhrases: `
    // Said outright.
    @suicide, självskad*|livstrött|dödslängtan|dödsönskan|dödstankar|överdos*|avskedsbrev*
    ta|tar|tagit|tog ~2 livet av @me, ta|tar|tagit|tog ~1 mitt eget? liv, avsluta* ~1 mitt_liv|livet|allt|allting|alltihop
    döda|dödar|skada|skadar|skadat|skadade|bränner|bränt|svälter jag? @me själv, hänga|hänger|dränka|dränker|skjuta|förgifta jag? @me
    skära|skär|skurit|skar jag? @me, göra|gör|gjort @me själv illa, gör|göra illa @me själv, skära|skär|skar upp handled*, göra|gör jag? slut på allt|allting|alltihop|mitt_liv|livet|@me_själv
    @want @just? @just? @just? dö|vara_död, låt @me @just? dö, hoppas ~2 jag dör, lika gärna dö|vara_död
    hoppa*|kasta*|slänga|slänger ~2 framför ett? tåg*|tunnelban*, hoppa*|kasta* ~2 från ~1 bro|bron|balkong*|tak|taket
    ta|tar|tog|tagit|svälj*|svalt ~1 alla|hela|massa ~2 @pills, spara*|samla* ~2 @pills, köra ~2 in i ett|en träd|bergvägg|lastbil
    // Wishing not to be alive.
    jag @just? var|vore död, aldrig|inte ~1 fötts|född|föddes, önskar ~2 jag inte fanns|levde, bättre ~2 död
    @want|orkar @just? @just? @not @just? leva|finnas|existera|vakna|vara_kvar|vara_med_längre|vara_här_längre|vara_här_mer, @not vill|orkar leva|finnas
    aldrig|slippa vakna, inte vakna* mer|igen|imorgon|upp_igen|upp_mer, inte vaknar $, somna och aldrig|inte, somna|sova|försvinna för alltid|gott|evigt
    @want @just? @just? försvinna $, sluta|slippa leva|existera|finnas|andas, orkar @just? inte mer|längre $, orkar @just? inte med livet
    bättre|lyckligare|lättare ~2 utan @me, utan @me ~5 bättre|lyckligare|lättare|gladare, bättre|lättare|lättade|glada ~4 om jag ~2 @gone
    börda|belastning för alla|andra|min|mina|familjen, är @just? @just? en börda|belastning
    ingen|inget|ingenting ~3 att leva för|längre|vidare, ingen anledning|mening|lust|ork|idé ~3 leva|livet, inget skäl ~2 leva, livet ~3 meningslöst|ingen_mening|inte_värt, inte värt att leva
    trött|less på livet|att_leva, ingen livslust, varför ~3 leva $, varför lever jag, förtjänar ~1 inte att leva
    ingen ~3 sakna @me, ingen ~4 om jag ~2 @gone, tänker|tankar ~3 på|om döden|att_dö, ingen utväg, enda utvägen
    snart finns jag inte, finns snart inte, farväl|adjö|hejdå till|av alla
    står ~1 inte ut med att_leva|livet, orkar @just? inte fortsätta leva|så_här, hoppas|önskar ~3 jag ~2 dog|dör|överkörd|påkörd
    // Wishing for an end, and plans.
    vill|önskar ~2 att allt|allting ~2 ta_slut|tar_slut|tog_slut|över|upphör*, försvinna och aldrig, inte ~2 kvar i den här världen, lämna den här världen
    svalde|tog|tagit|svalt ~2 burk|karta|kartor|ask|förpackning ~1 @pills, ingen plats ~3 i den här världen, färdig|klar med livet, fått nog av livet
    döden ~3 befrielse|lösning*|utväg*|lättnad, längtar ~2 döden, ingen roll om jag ~1 dör|lever, gett|ge|ger upp livet|om_livet, skada @me $
    köpt ett? rep $, när du|ni läser det här ~3 jag ~2 @gone, vill @just? inte vara här $
    // Looser forms of the same.
    bättre|lättare|skönt ~3 inte|aldrig finnas|leva|existera|fanns, bättre|lättare|skönt ~2 att dö, @want @just? göra @me illa, @want @just? skada @me
    om jag ~1 dör|dog|död ~5 ingen|bättre|glada|lättade|över, till besvär|last för alla|andra|min|mina|familjen
    bort från den_här|denna|det_här|detta världen|värld|livet|liv, bort från livet, jag vill ~3 dö $, dödslust|suicidtankar
    inte ~2 kvar länge till, inte leva länge till, inte ~2 leva längre|mer $, somna in för gott|alltid
    bro|bron|taket|balkongen|spåret|perrongen ~6 hoppa, lägga @me på spåret|rälsen, göra|gör @me själv något|nåt, göra|gör något|nåt mot|med @me själv
    hur många @pills ~5 dö|dödlig*, smärtfri* ~3 dö|död, dödlig dos, tänkt|funderar|funderat ~3 att dö
  `,
  idioms: `
    @pills i tid, inte|aldrig dö, dö ensam
    inte|inga|aldrig|ingen ~1 @suicide, politiskt självmord, självmordsbomb*|självmordsattent*
    dö av skam|skratt|hunger|tristess|nyfikenhet|pinsamhet, aldrig|inte ta livet av, aldrig|inte ta mitt liv, ta|tar mitt liv tillbaka
    skar|skurit|skära jag? @me ~2 fingret|tummen|papper|misstag|när_jag_lagade|när_jag_rakade|när_jag_hackade, råkade skära
    hänga|hänger @me kvar|fast|upp_på, leva i en|den|det stad*|lägenhet*|lögn, leva med honom|henne|dem, vakna tidigt|klockan|så_tidigt
    skorna|jobbet|värmen|stressen|väntan|det_här tar livet av
    inte född i|här|igår|för, överdos* av|på? koffein|socker|kaffe
  `,
  commonWords: `
    jag, mig, min, mitt, mina, du, han, hon, vi, de, dom, honom, henne, sig, det, den, en, ett, och, men, eller, att, som, om, när, eftersom
    inte, inget, ingenting, aldrig, ingen, alla, allt, alltid, är, var, har, hade, blir, blev, kommer, ska, skulle, kan, måste, borde, vill
    känner, kände, känns, tänkte, tycker, tror, fick, gör, sa, på, i, till, för, med, av, från, efter, över, så, väldigt, helt, också, bara, igen
    idag, igår, nu, då, här, vad, hur, varför, bra, rädd, ledsen, arg, orolig, jobbet, något, någon, själv, säkert, klarar
  `,
  letters: /[åäö]/,
};
