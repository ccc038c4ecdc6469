import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    small:
      "juste|vraiment|simplement|tellement|parfois|bien|plus|même|déjà|encore|souvent|trop|seulement|que",
    want: "veux|voulais|voudrais|voulu|aimerais|j'aimerais|préfère|préférerais|souhaite|vais|devrais|dois|mérite|mieux|compte|décidé|envie|prêt|prête|besoin",
    not: "pas|plus|jamais",
    pills: "cachets|médicaments|médocs|comprimés|pilules|somnifères",
    finish: "en|d'en|qu'en finir",
    there: "là|ici|en_vie|de_ce_monde",
  },
  crisisPhrases: `
    // Said outright.
    suicide|suicides|suicidée|suicider*|suicidaire*|automutil*|auto_mutil*|scarifi*, surdose|overdose
    me tuer|pendre|noyer|flinguer|buter|supprimer|mutiler|mutile|défenestrer|foutre_en_l'air, je me tue|pends|flingue $, m'empoisonner|m'ôter|m'ouvrir_les_veines
    me donner la mort, mettre|mets|mis|mettrai fin|un_terme à mes_jours|ma_vie|tout, @finish, j'en finisse, passer|passage|passe à l'acte
    me faire|fais du mal, me suis @small? fait du mal, me couper|coupe|suis_coupé*|taillader|taillade|trancher ~1 veines|poignets|bras|cuisses, recommencé à me couper, je me coupe $, me brûle|coupe ~1 exprès
    @want @small? @small? de? mourir|crever|être_mort*|d'être_mort*, que je meure|crève, laissez|laisse moi mourir
    sauter|saute|jeter|jette ~1 du|d'un|sous|par|de|devant le|un|la|une? pont|toit|train|métro|fenêtre|balcon|voiture|falaise|l'immeuble, pont|toit|quai ~6 sauter
    avaler|avalé|prendre|pris tous|toute|la_boîte|une_boîte ~3 @pills, @pills de côté, stock*|accumul* des|mes|les|de @pills, acheté|préparé une|la corde
    // Wishing not to be alive.
    @not @small? envie|force|courage|goût de|d'être|à? vivre|d'exister|@there, veux|voudrais|peux|mérite|supporte @not de? vivre|exister|continuer_à_vivre
    veux|voudrais @not être @there $, ne plus exister $, @want que tout s'arrête, l'intérêt|sens|raison de|à vivre, peux plus de cette|la|ma vie
    @not la force de vivre|continuer $
    aucune|plus_de|pas_de raison* de vivre|d'exister|continuer, à quoi bon vivre|continuer_à_vivre, marre|assez|fatigué* de vivre|la_vie, perdu le goût|l'envie de vivre
    vie ~1 vaut @not la peine, vie n'a|a plus|aucun|pas aucun|de? sens, @want|endormir|m'endormir|dormir|j'espère ~4 @not @not? me réveiller, j'espère ~4 me réveillerai @not
    dormir|m'endormir|partir|disparaître pour_toujours|à_jamais|définitivement|pour_de_bon, @want @small? de? disparaître, @want @small? ne @not exister|vivre|être_@there, cesser|arrêter de_vivre|d'exister, quitter ce monde
    mieux|meilleur*|heureux|heureuse|simple|facile ~2 sans moi, sans moi ~4 mieux|heureux, si je? n'étais|j'étais|étais @not @there $, si je? mourais|disparaissais|j'étais_mort*|n'existais
    jamais|pas être né|née, ne jamais|pas naître, quand je ne? serai plus là $, jamais dû naître, manquerai* à personne, personne ne? me regrettera*|pleurera*
    suis|d'être ~2 fardeau|poids_pour|boulet_pour, pense|penser|pensé|songe @small? à la_mort|ma_mort|mourir, idées noires, mort ~3 seule|délivrance|soulagement
    bientôt je ne? serai plus là, serai bientôt plus là, lettre*|mot|message* d'adieu*, fai* mes adieux, adieu à tous
  `,
  idioms: `
    mourir|crever de honte|rire|faim|soif|chaud|froid|peur|vieillesse|fatigue, mourir|crever d'ennui|d'envie, pas @small? envie de mourir
    @not @not? me suicider >!mais, suiciderai* pas|jamais, pas suicidaire, pas d'idées|de_pensées suicidaires|noires, suicide politique|professionnel|social, mission suicide
    @finish avec ce|cet|cette|ces|le|les|mon|mes dossier*|projet*|travail|devoirs|examen*|réunion|ménage|rapport|histoire|paperasse|travaux, n'en finir
    me tuer au|à_la travail|boulot|tâche, va|vont|allait|failli me tuer, me noyer dans ~1 travail|verre|détails, overdose|surdose de café|sucre|chocolat|travail|séries
    vivre à|en|dans ~1 paris|ville|banlieue|campagne|quartier|appart*|colocation|pays, vivre chez|avec mes_parents|ma_mère|mon_père|lui|elle
    disparaître sous terre, disparaître dans un trou, réveiller tôt|si_tôt|en_retard
  `,
  commonWords: `
    je, j', me, m', moi, mon, ma, mes, le, la, les, l', un, une, des, de, du, d', et, à, a, au, en, que, qu', qui, ne, n', pas, plus, c', ce, ça, s', se
    suis, est, sont, était, ai, ont, vais, va, fait, dit, il, elle, ils, on, tu, nous, pour, avec, dans, sur, sans, mais, quand, si, parce, pourquoi
    jamais, toujours, rien, personne, tout, monde, très, trop, vraiment, encore, sens, peur, honte, pense, peux, veux, hier, aujourd'hui, matin, travail, nul, nulle, y
  `,
  letters: /[èêëîïûùœ]/,
};
