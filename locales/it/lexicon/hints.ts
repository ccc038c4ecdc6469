import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  pensa|pensano|crede|credono|penserà|penseranno|crederà|crederanno|pensando|avrà_pensato|avranno_pensato|hanno_pensato|ha_pensato che|male|di_me
  mi odia|odiano|disprezza|disprezzano|giudica|giudicano|detesta|detestano|considera|considerano|sottovaluta*|trova|trovano
  non|nessuno @clitic? @clitic? @minding, ce lo ha|hanno|avrà con me, se ne frega|fregano
  non mi ha|hanno mai amat*|volut*|capit*|apprezzat*|rispettat*, non gli|le|gliene è mai importato
  è|sono|sarà|saranno @degree? @upset con_me|di_me, sta|stanno|starà|staranno|stava|stavano @scheming
  ride|ridono|rideranno|vergogna|vergognano|approfitta*|stancat*|stufat*|dimenticat* di me
  apposta, di proposito, alle mie spalle, per ferirmi|umiliarmi|provocarmi|farmi_male|dispetto|pietà|pena|interesse
  mi cerca|cercano|usa|usano|vuole|vogliono solo, mi vede|vedono come, preferisce|preferiscono, per scontat*
`;

export const PREDICTION = `
  @future mai|sempre|più|male|tutto|sol*, nessuno|niente|nulla|non @clitic? @clitic? @future, mi @future
  e se, per sempre, il resto della mia? vita, destinat*|condannat* a, sto|sta|stanno per perdere|fallire|lasciarmi|licenziarmi|crollare
  fallirò|perderò|finirò|morirò|sbaglierò|rovinerò|resterò|rimarrò|licenzieranno|bocceranno|rideranno
`;

export const BLAME = `
  colpa mia|sua|tua|loro|di, mia|sua colpa, colpa è @adverb? tutta? mia|sua, mi do la colpa, a|per causa mia
  ho @adverb? rovinato|deluso|fallito, ho sbagliato tutto, rovino|deludo, me la sono cercata, me lo merito, se solo? non? @clitic? avessi|fossi
`;

export const SHOULD = `
  dovrei|dovresti|dovrebbe|dovrebbero|dovremmo, avrei|avrebbe|avrebbero|sarei mai? dovut*, non dovevo|doveva, devo essere|farcela|per_forza
`;

export const LABEL = `
  @be|@was @adverb? @degree? un|uno|una|dei|degli? @degree? vero|vera|complet*|totale|gran|grande|pover*? @harsh
  sono|sei|è @adverb? @degree? un|una|il|la? persona|madre|padre? @poor, sono @adverb? un|una|uno delusione|vergogna|peso|errore|problema|zero
  non sono ~2 abbastanza|nessuno|niente, che|come_un|come_una|come_uno @harsh, faccio schifo|pena, sono sbagliat*
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @future`,
    absolute: `
      sempre|mai|nessuno|niente|nulla|tutto|tutti|nessun|nessuna|continuamente, ogni volta
    `,
    label: LABEL,
    blame: BLAME,
    should: `${SHOULD}, devo`,
  },
  guesses: `
    ${MIND_READING}
    sicuramente|probabilmente|forse|magari|ovviamente|evidentemente|di_sicuro|sembra|sembrava|secondo_me|mi_sa
    credo|penso|immagino|sento|sospetto|scommetto|sicur* che|di, deve|devono essere|aver|avere|pensare
  `,
  harm: `
    mi|ci ha|hanno|aveva @adverb? @assaulted, mi|ci @assault, picchiarmi|minacciarmi|violentarmi|costringermi|strangolarmi
    sono|ero stat* @assaulted, mi ha|hanno? dato|tirato|dà|tira|mollato un|uno|una? schiaff*|pugn*|calci*|sberl*|ceffon*|spinton*
    mi ha|hanno? preso|presa|prende a|per schiaffi|pugni|calci|botte|il_collo|i_capelli, mess*|mette|mettere le mani addosso|al_collo, alza*|alzato le mani
    minacci* di uccider*|ammazzar*|picchiar*|morte|farmi|portarmi, vuole|voleva|cercato_di uccidermi|ammazzarmi|farmi_del_male
    mi ha? toccat*|tocca ~ senza, mi ha? chius*|chiude in|a_chiave, abus* di me, abus* sessual*, stupr*|maltratt*
    violenza domestica|sessuale|fisica, diventa|diventato|è violent*, temo|paura per la mia vita, picchia|picchiato mio|mia|i
  `,
  notHarm: `
    mi ha colpit* molto|che|il_fatto|la|come|quanto, notizia|frase|film|cosa|parole mi ha|hanno colpit*
    mi ha spint* a, pioggia|traffico|malattia|situazione mi ha? costrett*|costringe
  `,
};

export const harmWords = {
  assault: `
    picchia|picchiano|picchiava|mena|menava|colpisce|minaccia|minacciano|minacciava|violenta|costringe|costringono|costringeva
    obbliga|obbligava|forza|aggredisce|strattona|schiaffeggia|molesta|perseguita|ricatta
  `,
  assaulted: `
    picchiat*|menat*|colpit*|spint*|strattonat*|schiaffeggiat*|minacciat*|violentat*|costrett*|obbligat*|forzat*|aggredit*
    strangolat*|strozzat*|molestat*|palpeggiat*|abusat*|ricattat*
  `,
};
