import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be to? @adverb? @degree? @degree? @poor|konec, to byl|byla|bylo @degree? @verdict, byl|byla|bylo to @degree? @verdict, není to? fér
    vypadám|vypadal*_jsem|choval*_jsem_se @degree? jako? @verdict|hrozně|příšerně, byl|byla jsem @degree? za? @harsh|@insult
    ztrapnil*|znemožnil* jsem, jsem se ztrapnil*|znemožnil*, ze sebe ~1 @insult|blbce, se mnou ~2 špatně|v_nepořádku, špatně se mnou
    nemá ~2 smysl|cenu, nemám @adverb? šanci|nikoho|budoucnost|talent|sílu|právo|žádn*|pevnou_vůli|vůli|cenu
    nenávidím|nesnáším|zasloužím, @unable >!spát|usnout|najít, mám smůlu, nic @inner? @inner? nedaří|nejde|neznamenám|nedokázal*
    všechno @inner? kazím|ničím|dělám|hroutí, vždycky @inner? @inner? musím|dělám|kazím|je
    // Guesses and wishes.
    určitě|nejspíš|zřejmě|očividně|evidentně|kéž, ^ možná|třeba, nevím co|jak|jestli|proč
    určitě|asi|nejspíš|zřejmě @inner? @inner? @inner? @past
    chtěl*|přál*|radši|nejradši bych, bylo by, jak ~3 mohl|mohla|mohli|může
    // The fear that goes before a clause makes it a thought.
    <@fear že|ze|aby|abych
  `,
  likely: `
    @verdict, @will, bych|by|asi|stejně, @past bych|by, bych|by @inner? @inner? @past, @minding, @be to? @adverb? @degree? @degree? @graded, @be moc|příliš
    nikdo|nikoho|nikomu|všichni|nic|všechno|ostatní @inner? @inner? @inner? @present, nikdy|vždycky @inner? @inner? @inner? @present
    musím|musí|nechci|nechápu, než já, jen|jenom já, kazím|ničím|otravuju|přeháním|vypadám|hroutí|rozpadá|ztrácím|obtěžuju
    to znamená, můj život, má ~1 někoho|milenku|jinou|jiného, někoho má, jako vždy|vždycky|obvykle
  `,
  faint:
    "vždycky|nikdy|všechno|nic|nikdo|všichni|život|kdyby|jestli|přece|vůbec, už @clitic? @negated",
};

export const events: WeightedPatterns = {
  sure: "dnes|dneska|včera|předevčírem|ráno ~5 @past, @past ~5 dnes|dneska|včera",
  likely: `
    @past, dnes|dneska|včera|předevčírem|nedávno|denně, ^ když|během
    v|ve|od|za|před|každ*|minul*|příští|cel*|@number @timeUnit, v|ve @number, zítra mám|máme|je|jdu|jedu|mě_čeká, mám zítra
    vždycky @clitic? @doing, @will v|ve|u|na|mít
  `,
  faint: `
    @doing, @number, @feeling, zítra|ráno|večer|obvykle|často|občas, v|ve|do|z|ze práci|práce|škole|školy|obchodě|kanceláři
    schůz*|porad*|zkoušk*|pohovor*|oslav*|večír*|prezentac*|hádk*|návštěv*|zpráv*, nemůžu spát|usnout|najít
  `,
};

export const hunches = "@present, @negated, ^ to|já|on|ona|oni|takov*|zase|ale";

export const questions = `
  ^ proč|copak, co když, ^ co @inner? @inner? @present, ^ jak @inner? @inner? mám|@will, ^ k čemu, ^ jak dlouho ještě
`;
