import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    small:
      "už|se|si|mi|mě|tu|tady|prostě|fakt|opravdu|jen|dál|dále|déle|konečně|vůbec|asi|radši|raději|nikdy|teď|někdy|bych|jsem|sem|takhle|zase|znovu",
    want: "chci|chce|chtěl|chtěla|toužím|přeju|přeji|přál|přála|chuť|hodlám|plánuju|plánuji|musím|měl|měla|nejradši|nejraději|radši|raději|lepší|kéž|pokusil*|zkusil*",
    notWant: "nechci|nechce|nechtěl|nechtěla|nebaví",
    kill: "zabít|zabiju|zabiji|zabil|zabila|oběsit|oběsím|oběsil|oběsila|otrávit|otrávím|utopit|utopím|zastřelit|zastřelím|podřezat|podřežu|oddělat|oddělám",
    cut: "řežu|řezat|řezal|řezala|pořezat|pořežu|pořezal|pořezala|poškozuju|poškozuji|poškozovat",
    pills: "prášky|prášků|léky|léků|tablety|tablet|pilulky",
    wake: "neprobudit|neprobudil|neprobudila|neprobudím|nevzbudit|nevzbudil|nevzbudila|nevzbudím",
    die: "umřít|zemřít|chcípnout|umřel|umřela|zemřel|zemřela|nežít|neexistovat",
  },
  crisisPhrases: `
    // Said outright.
    sebevra*|sebepoško*|předávk*, @kill|@cut jsem|bych? se, se @small? @small? @want? @kill|@cut
    vzít|vezmu|vzal|vzala si život, si @small? @want? vzít|vezmu|vzal|vzala život, sáhn*|sáhl* si na život, si sáhn*|sáhl* na život, ukonč*|skončit svůj? život
    skonc* to|se_životem|se_vším|se_sebou, to @small? @want? skonc*, se_životem|se_vším skonc*, @want @small? to? všechno|vše ukončit|skončit $, @want @small? to ukončit $
    ublížit|ublížím|ubližuju|ubližuji|ubližovat si, si @small? @want? ublížit|ublížil|ublížila|ublížím|ubližuju|ubližuji|ubližovat, si něco udělám|udělat $, něco si udělám|udělat $
    podřez*|podřež*|přeříz* si? žíly|zápěstí, žiletk*
    @want @small? @small? @die, @want @small? být mrtv*, kéž bych byl|byla mrtv*, @die @want, přeju|přeji si smrt
    skoč*|vrhn*|skok* se? z|pod|ze mostu|střechy|okna|balkonu|vlak|auto|metro|skály, mostě|střeše|kolej* ~5 skočit|skočím
    spolyk*|sníst|sním|vzít|vezmu|snědl* si|jsem? všechny|celé|hrst ~2 @pills, spolyk* jsem? @pills
    schovávám|střádám|hromadím|nastřádan*|schovan*|nachystan*|připraven* si? @pills, @pills ~2 připraven*|nachystan*|schovan*, napál* to do stromu, koupil* jsem? si? provaz|oprátku
    // Wishing not to be alive.
    @notWant @small? @small? @small? žít|existovat|probudit|probouzet, žít @small? @small? @notWant, @notWant @small? @small? tu|tady být $, @notWant @small? být na světě
    tu|tady @small? @notWant být $, nemám|není|nevidím|nemá @small? proč|pro_co|pro_koho|důvod|sílu|smysl|cenu|chuť @small? proč? žít
    život @small? @small? nemá @small? smysl|cenu|žádn*, život ztratil smysl, život mě @small? nebaví, nebaví mě @small? život, proč @small? @small? žít|žiju
    unaven* životem, dost života, nezasloužím si žít, nemůžu|nedokážu|nemohu @small? @small? žít $, už nemůžu dál $
    @want|usn*|doufám ~5 @wake, usn* navždy|napořád, @want ~5 navždy za sebou, @want ~4 za sebou navždy, @want aby to? všechno skončilo, @want @small? @small? zmizet|zmizel|zmizela, přestat existovat|žít
    zmiz*|odej* navždy|ze_světa|z_tohoto_světa, líp|lépe|lepší|šťastnější ~4 beze mě|mne, beze mě|mne ~4 líp|lépe|lepší|šťastnější
    kdybych|abych|radši_bych|nejradši_bych @small? @small? nebyl|nebyla|nežil*|neexistoval* $, kdybych @small? @small? umřel*|zemřel*|zmizel*, kdybych tu|tady nebyl*, až tu|tady nebudu $
    @want|kdybych|lituju ~4 nenarodil*|nenarodit, neměl* jsem se ~1 narodit, nikomu bych? nechyběl*|nebudu_chybět, nechyběl* bych nikomu
    jsem ~3 přítěž*|břemen*|na_obtíž, myslím|přemýšlím|myšlenky na|o smrt|smrti, smrt ~3 jedin*|vysvobozen*|úlev*, brzy|brzo|zítra_už @small? tu|tady @small? nebudu $
    dopis* na rozloučenou, rozdáv*|rozdal* jsem? své|svoje věci, sbohem všem|všichni|světe
  `,
  idioms: `
    @die studem|hanbou|smíchy|nudou|hlady|strachy|trapností|na_stáří|stářím, nemám sebevražedné, nechci se zabít
    politick*|profesní|kariérní sebevra*, se @small? @kill na schodech|ledu|kole, málem jsem? se zabil*, se málem zabil*
    žít v|ve|na městě|vesnici|praze|lži|dluh|nepořádku, @cut jsem? se při|papírem|omylem|o, se @cut při|papírem|omylem|o, omylem jsem? se @cut
    předávk* se? káv*|kofein*|cukr*, zmizet na chvíli|víkend|týden, hol* ~2 žiletk*, žiletk* na holení, nechci si ublížit, si ublížil* při
  `,
  commonWords: `
    a, se, si, na, to, je, že, ze, v, ve, s, z, o, do, k, jsem, sem, jsme, jsou, není, neni, nejsem, byl, byla, bylo, mě, me, mi, mně, mnou, já, on, ona
    mám, mam, nemám, má, nemá, cítím, citim, bojím, bojim, myslím, můj, moje, nikdo, nic, nikdy, vždycky, vzdycky, všechno, vsechno, všichni
    už, uz, zase, moc, ale, protože, jak, co, když, kdyz, tak, jen, pro, po, od, za, budu, bude, bych, by, můžu, nemůžu, chci, nevím, něco
    dnes, dneska, včera, vcera, práci, šéf, určitě, urcite, asi, ničemu, nicemu, proč, měl, měla, máma, pořád, teď, jako, úplně
  `,
  letters: /[ěřůčšžťďňý]/,
};
