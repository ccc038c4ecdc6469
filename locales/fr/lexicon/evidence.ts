import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be @adverb? @degree? @degree? @poor, @was @degree? un|une? @harsh|@insult, ce est pas juste|normal, ce ne est pas juste|normal
    ai|avais|eu le air @harsh|de_un|de_une, passé|passée|passe|passer pour un|une, suis ridiculisé*, cloche chez moi, va pas chez moi
    sert à rien, aucun sens|avenir|talent|intérêt|respect, aucune chance|volonté|valeur|importance, pas la peine, pas de chance|avenir|volonté
    mérite|mérité, je me déteste|dégoûte, je rate|gâche|foire|détruis, fais tout de_travers|mal, fais rien de bien, y arrive @not, arrive à rien
    compte pas|pour_personne|pour_rien, toujours pareil|moi|la_même, toujours sur moi, que à moi, manque de respect, part en vrille, tombe en morceaux, se écroule|effondre, ma vie ne? est
    // Guesses and wishes.
    sûrement|forcément|certainement|probablement|peut_être|sans_doute, sais pas|plus quoi|comment|si|pourquoi
    @have|@be @not? sûrement|forcément|certainement|probablement|peut_être|sans_doute @participle
    je aimerais|voudrais|préférerais, vaudrait mieux, doit|doivent @aside? être|avoir, pourvu que
    // The fear that goes before a clause makes it a thought.
    <@fear que, peur de|pour ne? pas? @clitic? @calamity
  `,
  likely: `
    @verdict, @future, @conditional, @going @aside? @clitic? @clitic? *er|*ir|*re|*oir
    @be @aside? @degree? @degree? un|une|plus|moins? @graded, @be trop|toujours|jamais
    personne|rien|tout|tout_le_monde|les_autres|les_gens @clitic? @clitic? @be|@minding|va|marche|change|réussit|réussissent|avancent|font|ont
    arrive|peux|supporte|comprends|veux @not, ai personne|aucun|aucune, je déteste|dérange, que moi, le|la seul|seule, veut dire, de toute façon, comme de habitude
  `,
  faint:
    "toujours|jamais|tout|rien|personne|dois|décidément, ma vie, tout le monde, ^ si, ne @clitic? @any plus",
};

export const events: WeightedPatterns = {
  sure: "@time ~4 @have|@be @aside? @participle, @have|@be @aside? @participle ~6 @time",
  likely: `
    @have|@be @aside? @aside? @participle, @imperfect, @time, @weekday, viens|vient de, ^ quand|lorsque|pendant|après|en_*ant
    depuis|pendant|dans|il_y_a @number|un|une|des @timeUnit, @timeUnit dernier|dernière|prochain|prochaine, tous les @timeUnit, à @number
    demain je ai|passe|vais, je ai un|une @any demain, @future @weekday|demain|à_@number
    vais|va au|à|chez, @doing toujours
  `,
  faint: `
    un|une @verdict @any, @doing, @number, @feeling, demain|souvent|parfois, au travail|boulot|bureau, à la maison, en train de, arrive pas à dormir
    réunion|examen|entretien|fête|repas|dispute|message|mail|rendez_vous|présentation
  `,
};

export const hunches =
  "@be|@minding|peut|peux|fait|font|doit|sait|sais, ^ @pronoun|ce|ça|tout|rien|encore|quel|quelle|@indefinite|@determiner";

export const questions =
  "^ pourquoi|comment, et si, à quoi bon, est ce que|qui, ^ suis|vais|dois|ai je, à quoi ça sert";
