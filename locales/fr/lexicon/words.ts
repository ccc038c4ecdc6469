import type { Classes } from "@/types/lexicon";

/** The small words of French, and its verb forms. */
export const grammarWords: Classes = {
  any: "*",
  preposition:
    "à|de|du|en|dans|sur|pour|avec|sans|chez|par|devant|contre|vers|comme|au|aux|entre|après|avant|pendant|depuis",
  determiner:
    "le|la|les|un|une|des|mon|ma|mes|son|sa|ses|notre|nos|leur|leurs|ce|cet|cette|ces",
  pronoun: "je|tu|il|elle|on|ils|elles",
  indefinite: "personne|tout_le_monde|les_gens|les_autres|tous|quelqu'un",
  person: `
    chef|cheffe|patron|patronne|manager|responsable|directeur|directrice|boss|collègue|collègues|équipe|client|cliente|clients|prof|professeur
    ami|amie|amis|amies|copain|copine|copains|copines|pote|potes|voisin|voisine|voisins|coloc|colocataire|propriétaire
    mari|femme|conjoint|conjointe|compagnon|compagne|partenaire|mec|ex|mère|maman|père|papa|parents|famille|sœur|soeur|frère
    fils|fille|enfant|enfants|bébé|tante|oncle|cousin|cousine|médecin|psy|conducteur|chien|chat
  `,
  other: "il|elle|ils|elles|tu|on, @indefinite, @person",
  clitic: "ne|me|te|se|le|la|les|lui|leur|nous|y|en",
  not: "pas|plus|jamais|rien",
  adverb: `
    toujours|encore|déjà|vraiment|même|juste|bien|sûrement|forcément|certainement|probablement|clairement|souvent|aussi
    tout|tous|toutes|enfin|vite|peut_être|sans_doute|de_nouveau|décidément|franchement|finalement
  `,
  aside: "@not, @adverb",
  degree: `
    très|trop|tellement|si|vraiment|complètement|totalement|super|hyper|assez|plutôt|profondément|terriblement|extrêmement|un_peu|grave
    vachement|tout|toute|bien|juste|aussi|gros|grosse|vrai|vraie|carrément|absolument
  `,
  be: "suis|es|est|sommes|sont",
  was: "étais|était|étions|étaient|été",
  have: "ai|as|a|avons|ont|avais|avait|avaient",
  going: "vais|vas|va|allons|vont|allais|allait|allaient",
  participle: `
    *é|*ée|*és|*ées, -*ité|*ités|santé|café|côté|idée|idées|journée|soirée|matinée|année|années|lycée|télé|bébé|bébés|pensée|pensées|moitié|pitié|beauté|volonté|marché
    eu|été|fait|dit|pris|mis|vu|lu|su|pu|dû|bu|reçu|perdu|répondu|entendu|attendu|rendu|vendu|voulu|venu|venue|venus|revenu|revenue|prévenu|couru|obtenu|interrompu|rompu
    parti|partie|partis|sorti|sortie|sortis|dormi|fini|choisi|réussi|ri|menti|rougi|grossi|écrit|appris|compris|promis|remis|ouvert|découvert|offert|mort|morte
  `,
  imperfect: `
    *ais|*ait|*aient, -*rais|*rait|*raient|mais|jamais|mauvais|vais|sais|sait|fais|fait|refait|parfait|lait|français|anglais|frais|connais|connait|plait|désormais|délais|souhait|essais|hais|hait
    pleurais|pleurait|préparais|rentrais|rentrait|espérais
  `,
  future:
    "*erai|*irai|*drai|*rrai|*vrai|*trai|*eras|*era|*ira|*dra|*rra|*vra|*ront|*erons, aurai|aura|saurai|saura|serai|sera|ferai|fera|irai|ira, -caméra|opéra|front|affront",
  conditional:
    "*rais|*rait|*raient, -pleurais|pleurait|préparais|rentrais|rentrait|espérais|frais|portrait|extrait|retrait|distrait",
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    pense|pensent|croit|croient|aime|aiment|déteste|détestent|hait|veut|veulent|respecte|respectent|comprend|comprennent|apprécie|apprécient
    juge|jugent|méprise|méprisent|ignore|ignorent|évite|évitent|fiche|fichent|fout|foutent|moque|moquent|préfère|préfèrent|écoute|écoutent
    intéresse|intéressent|soucie|soucient|supporte|supportent|trompe|ment|mentent|manipule|utilise|utilisent|profite|profitent|considère|considèrent|cache
  `,
  calamity: `
    rater|échouer|perdre|mourir|finir|virer|licencier|renvoyer|quitter|abandonner|rejeter|juger|penser|croire|détester|moquer|rire|planter|foirer|gâcher
    craquer|paniquer|ridiculiser|décevoir|empirer|regretter|découvrir|tromper|larguer|bafouiller|arriver|réussir|tenir|sortir|changer|marcher|mal|être|trouver|prendre|faire_virer
  `,
  doing: `
    travaille|habite|prends|prend|appelle|répond|parle|crie|pleure|dors|dort|mange|boit|rentre|attends|regarde|prépare|commence|passe|pars|part|vient|viens|dispute|refuse|reste
  `,
  finite: `
    @be, @have, @going, @imperfect, @future, @conditional, @minding, @doing
    fait|font|peut|peuvent|doit|doivent|sait|savent|semble|sert|vaut|compte|change|marche|arrive|trouve|trouvent|dit|disent|mérite|devient|tombe|avance|avancent|réussit|réussissent|rend
  `,
  said: `
    dit|répondu|écrit|demandé|crié|hurlé|annoncé|reproché|expliqué|répété|lancé|sorti|fait_remarquer|répète|disent|disait|prétend
  `,
  number:
    "0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|deux|trois|quatre|cinq|six|dix|quinze|plusieurs|quelques",
  weekday: "lundi*|mardi*|mercredi*|jeudi*|vendredi*|samedi*|dimanche*",
  timeUnit:
    "minute*|heure|heures|jour|jours|semaine*|mois|an|ans|année*|matin*|soir*|nuit*|midi|après_midi|week_end*|weekend*|journée",
  time: "hier|aujourd'hui|récemment|tout_à_l'heure, ce|cet|cette @timeUnit, hier soir|matin",
};

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  harsh: `
    nul|nulle|nuls|nulles|bête|bêtes|stupide*|idiot*|con|conne|cons|débile*|inutile*|incapable*|incompétent*|minable*|pathétique*|pitoyable*|lamentable*
    moche*|laid|laide|gros|grosse|faible*|lâche|paresseu*|fainéant*|ennuyeu*|chiant*|bizarre*|égoïste*|méchant*|ridicule*|maladroit*|fou|folle
    irresponsable*|ingrat*|insignifiant*|inintéressant*|invisible|transparent*|anormal*|toxique*|hypocrite*|irrespectueu*|odieu*|naïf|naïve|médiocre*
    indigne|insupportable*|dégoûtant*|repoussant*|arrogant*|malpoli*|bon_à_rien|bonne_à_rien|de_trop|foutu|foutue|pas_doué*
  `,
  insult: `
    échec|loser|looser|imbécile*|abruti*|crétin*|imposteur|imposture|fardeau|poids|boulet|déception|merde|connard*|connasse|salaud|menteur|menteuse
    monstre|déchet|moins_que_rien|zéro|cas_désespéré|nullité|loque|un_raté|une_ratée|risée
  `,
  poor: `
    mauvais|mauvaise|horrible*|affreu*|terrible|pire|injuste*|impossible|inacceptable|inadmissible|impardonnable|absurde|honteux|dégueulasse
    catastrophe|désastre|cauchemar|enfer|gâchis|fichu|fichue|sans_espoir|sans_issue|perdu_d'avance|peine_perdue|n'importe_quoi
  `,
  graded: `
    bon|bonne|bien|meilleur*|mieux|intelligent*|beau|belle|joli*|capable|important*|intéressant*|normal*|juste|difficile|dur|dure|facile|grave|possible
    aimable|seul|seule|vieux|vieille|fini|tard|parfait*|dangereux|prêt|prête|fort|forte|fait_pour|faite_pour|à_la_hauteur|à_ma_place|légitime
  `,
  verdict: "@harsh, @insult, @poor",
  assault: `
    frapp*|bat|battu*|battait|gifl*|tape|tapé|tapée|cogn*|étrangl*|bouscul*|poussé*|menac*|menaç*|viole|violé*|violer|agresse|agressé*|force|forcé|forcée|forçait|harcel*|harcèle|maltrait*|séquestr*|tuer|tabass*
  `,
};
