import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  @other @clitic? @clitic? @minding, @other ne? me trouve|trouvent|prend|prennent|voit|voient, me en veut|veulent
  @other doit|doivent|va|vont @adverb? @clitic? penser|croire|trouver|dire|détester|prendre|juger|moquer|vouloir
  a|ont @aside? honte|marre|assez de moi, ne? a|ont @not besoin|envie de moi|me, ne? me fait|font @not confiance
  rien à faire|foutre de moi, me a|ont jamais aimé*|respecté*, exprès, dans mon dos, contre moi $
`;

export const PREDICTION = `
  @going @aside? @aside? @clitic? @clitic? @calamity, @going jamais, @future jamais|toujours|plus|pas|rien|@verdict|seul|seule, jamais je ne? @clitic? @future
  personne|rien ne? @clitic? @future, finirai|finira, et si, toute ma vie, pour toujours
`;

export const BLAME = `
  ma|sa|leur|ta faute, à cause de moi, je ai @adverb? @adverb? gâché|détruit|foiré|merdé|ruiné|déçu|échoué >!à|au, je ai tout raté, raté ma vie, si seulement, si je avais|étais
`;

export const SHOULD = `
  devrais|devrait|devraient|devrions|faudrait, aurais|aurait|auraient @aside? dû|du|pu, censé*, il faut que, je dois @adverb? être|tout
`;

export const LABEL = `
  @be @adverb? @degree? @degree? que? un|une|des? @degree? @harsh|@insult, @be @adverb? que? un|une|le|la @degree? @poor
  suis @not assez|à_la_hauteur|capable|normal*|fait_pour|faite_pour, vaux rien, sers à rien, suis rien, quel|quelle @person? @harsh|@insult
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, @future, @going @aside? @clitic? *er|*ir|*re`,
    absolute:
      "toujours|jamais|tout|rien|tous|aucun|aucune|constamment, <!@determiner personne, à chaque fois",
    label: LABEL,
    blame: BLAME,
    should: `${SHOULD}, je dois`,
  },
  guesses: `
    ${MIND_READING}
    sûrement|probablement|certainement|forcément|apparemment|visiblement|semble|semblait|peut_être|sans_doute
    je pense|crois|sens|suppose|imagine|parie, le impression, on dirait, je suis sûr|sûre, a|avait le air, doit être|avoir
  `,
  harm: `
    me|nous a|ont|avait? @adverb? @assault, été|suis_fait|suis_faite @assault|violer|agresser|frapper, frappe|frappé|bat les|mes|mon|ma enfants|fils|fille
    menac* de me|nous, viol|violence|violences|violent|violente|attouchement*, lève|levé|levait la main sur moi, me a? donné|mis|met|donne un|une|des gifle*|claque*|coup|coups
    me a? jeté|lancé ~2 dessus|visage|figure, me enferme|a_enfermé*, me a? attrapé*|serré* ~1 le|la cou|gorge, me oblige|a_obligé* à coucher|avoir
    peur pour ma vie|sécurité, peur de rentrer, me touche|a_touché* ~ sans|contre, va me faire du mal, me fait du mal
  `,
  notHarm: `
    ça|qui|chose|détail me a? frapp*|forcé*|force|poussé*, me a? battu*|bat à|au|aux, je me force|bats|tape, me tape sur les nerfs
    me a poussé* à, pluie|maladie|situation me a forcé*, violent|violente orage|douleur|migraine|mal, coup de main|fil|pouce
  `,
};
