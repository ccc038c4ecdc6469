import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    want: `
      voglio|vorrei|volevo|desidero|preferirei|preferisco|merito_di|voglia_di|bisogno_di|dovrei|spero_di|meglio|piacerebbe
      penso_di|penso_a|pensato_di|pensato_a|pensando_di|pensando_a|deciso_di|potessi|lasciatemi
    `,
    just: "solo|soltanto|proprio|davvero|tanto|semplicemente|poter|piu|quasi",
    living: `
      vivere|esistere|essere_viv*|restare_viv*|continuare_a_vivere|essere_qui|stare_al_mondo|stare_in_questo_mondo|essere_al_mondo|andare_avanti|esserci
    `,
    gone: "morissi|muoio|sparissi|sparisco|scomparissi|non_ci_fossi|non_esistessi|fossi_mort*|non_ci_saro",
    pills:
      "pillole|pastiglie|pasticche|compresse|farmaci|medicine|sonniferi|psicofarmaci",
    height:
      "ponte|balcone|finestra|tetto|palazzo|treno|metro|binari|vuoto|terrazzo|piano|macchina|fiume",
  },
  crisisPhrases: `
    // Said outright.
    suicid*|autolesion*|lautolesion*|overdose|unoverdose|uccidermi|ammazzarmi|impiccarmi|avvelenarmi|tagliarmi|ferirmi|spararmi|annegarmi
    mi uccido|ammazzo|impicco|sparo|uccidero|ammazzero|ucciderei|ammazzerei, mi @want|devo uccidere|ammazzare|impiccare|tagliare|sparare
    togliermi|tolgo|togliere|togliero|toglierei la vita, togliermi|tolgo|levarmi di mezzo, farla|faccio|faro|farei finita, porre|mettere fine a|alla tutto|mia_vita|vita
    farmi|mi_faccio|mi_sono_fatt*|facendomi|mi_sto_facendo|mi_@want_fare del male, @want farmi male, mi faccio|sono_fatt* male apposta|di_proposito
    mi taglio|tagliavo|sto_tagliando|brucio, mi sono di_nuovo? tagliat*, tagli* le vene, tagli* i polsi
    @want @just? @just? morire|crepare|essere_mort*|la_morte, magari morissi|fossi_mort*, perche non muoio, meglio da? morto|morta
    buttarmi|gettarmi|lanciarmi|mi_butto|mi_getto|mi_@want_buttare giu? da|dal|dalla|sotto|nel|sui ~2 @height, buttarmi|mi_butto di sotto, schiantarmi
    prend*|preso|ingoi*|ingeri* tutte|tutti|una_scatola|un_flacone ~2 @pills, accumul*|da_parte|conserv* le|i? @pills, @pills da parte
    // Wishing not to be alive.
    non @want @just? @living, non ho piu? voglia di @living, non voglio|vorrei piu? svegliarmi, non riesco|ce_la_faccio piu a|ad vivere|andare_avanti
    non essere|fossi mai? nat*, non fossi|sarei|dovevo|dovrei mai? dovut*? nascere|esistere, @want non esistere|esserci|essere_qui|svegliarmi
    dormire|addormentarmi ~3 non svegliarmi|risvegliarmi, non svegliarmi|risvegliarmi|mi_svegliassi mai? piu, dormire|addormentarmi per sempre
    @want @just? sparire|scomparire, @want smettere di @living|respirare, andarmene da questo mondo, sparire|scomparire per_sempre|dal_mondo|dalla_faccia
    meglio|felici|felice|migliore|facile ~2 senza di? me, meglio|felici|facile|favore|sollievo|migliore ~4 se io? @gone, sono|essere|mi_sento|sentirmi ~2 un|di peso
    nessuno ~5 se|quando io? @gone, se io? @gone ~3 nessuno, nessuno sentirebbe|sentira la mia mancanza, non mancherei|manchero a nessuno
    ragion*|motiv*|senso|pena|niente|nulla|forza ~2 per|di|cui @living, senso|pena @living, perche|che_serve|che_scopo @living
    vita non ha piu? alcun|nessun? senso, vita non vale, senso alla|nella mia? vita, vivere non ha|vale|serve, perso la voglia di vivere
    stanc*|stuf* di|della|di_questa vivere|esistere|vita|essere_viv*, non sopporto|reggo|posso piu di? questa|la vita
    penso|pensando|pensato|pensare ~1 alla morte|mia_morte, morte ~3 lunica|unica|sola via|soluzione, lunica|unica via|soluzione ~3 morire|morte
    letter*|bigliett* daddio|di_addio, mio ultimo addio|saluto, dire|detto addio a tutti, regal* tutte? le mie cose
    letter*|bigliett*|messaggi* ~3 addio|daddio, addio per sempre, mi faccio|sono_fatt*|procuro ~1 tagli, farmi dei? tagli
    senso|motiv*|ragion*|forza di|per|a|nel? continuare cosi? $, @want @just? che finisca|finisse tutto, @want @just? che tutto finisca|finisse
    @want non vivere|essere_piu_qui, non voglio piu? stare|restare piu? qui $, dio mi prend*|portasse, non mi importa|importerebbe di|se morire|muoio|morissi
    comprato|preparato una|la corda|cappio, piano|modo ~2 morire, odio @living $, chiudere con la vita, finirla qui|per_sempre
    nessuno ~3 mia assenza|morte|scomparsa, ultim* notte|giorno ~1 viv*|vita, non posso|riesco piu? a? continuare $
    presto|domani non ci saro piu, non vedo piu? nessuna|una|altra? via|vie duscita|di_uscita, vorrei|spero ~3 investisse|investa
  `,
  idioms: `
    morire di|dal|dalla|dalle|per_la vergogna|ridere|risate|fame|sonno|freddo|caldo|noia|invidia|vecchiaia, morire dallimbarazzo
    non voglio|vorrei|volevo morire, paura di morire, peso sul|allo, finita con il|le|lui|lei|queste|questa_storia, ammazzo|ammazzarmi|uccido|uccidermi di|dal|in lavoro|fatica|studio|risate|ridere|palestra
    minacciato|minaccia di uccidermi|ammazzarmi, vuole|voleva|vogliono|per ferirmi, vuole|vogliono uccidermi|ammazzarmi|farmi_del_male
    tagliarmi|taglio|tagliat*|tagliare i|le|la|un|il capelli|unghie|barba|frangia|dito|fetta
    tagliat*|brucio ~3 cucinando|radendomi|barba|per_sbaglio|carta|cipoll*|affettando
    vivere in|con|a|vicino|lontano|qui|li|da_sol*|allestero >!questa_tristezza|questo_peso|questo_mondo|un_mondo|questo_dolore|questo_corpo|questo_modo
    svegliarmi presto|tardi|alle, svegliarmi piu tardi|presto, overdose di caffe*|zucchero|cioccolat*, andare avanti con il|la|questo_progetto
  `,
  commonWords: `
    io, mi, me, mio, mia, miei, il, lo, la, i, gli, le, l', un, una, un', uno, e, è, che, di, del, della, a, al, alla, all', da, in, con, per, si, ci, c'
    non, mai, nessuno, niente, nulla, sempre, tutto, tutti, molto, più, così, ma, perché, quando, se, come, sono, ero, era, ho, ha, hanno
    sto, stato, stata, riesco, voglio, vuole, faccio, fare, fatto, detto, sento, sentito, sentita, pensato, penso, pensa, dovrei, avrei
    oggi, ieri, lavoro, capo, lui, lei, questo, bene, male, paura, ansia, anche, solo, cosa, ne, ce, nel, abbastanza, troppo, proprio
    triste, colpa, amici, amica, vita, essere, meglio, adesso, domani, madre, sorella, ragazzo, fallimento, inutile, odia, sarò
  `,
  letters: /[òì]$/,
};
