import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

// Event patterns are kept short, so that they never overrule a verdict inside them.

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    är ~3 @poor, jag|det|han|hon|de var @shade? @shade? en|ett? @harsh|@insult, det var @shade? @poor|ett_misstag
    känner|kände jag? mig @shade? @shade? @harsh, fel på|med mig, ingen|inget|inga @word? @quality, vad är det för mening
    förtjänar, för mycket för mig, inget|ingenting|aldrig|inte ~2 rätt, gör ~2 alltid|allt ~1 fel, hatar mig|mitt|min, händer ~2 alltid|bara mig, alltid jag|mig $
    aldrig älskat|brytt|gillat, passar|hör ~2 inte|ingenstans, misslyckas, lyckas ~1 aldrig|inte, i vägen, noll @word, inte ens det, inte kan något, ingenting kan, räknas ~1 inte, betyder ~1 inget|ingenting, ligger ~1 efter
    // Helplessness and guesses.
    klarar|orkar|fixar|pallar|står ~2 inte|inget|ingenting|aldrig, inte|aldrig klarar|orkar|fixar
    kan jag? @shade? ingenting|inget|aldrig|inte_ens|inte_lita, vet jag? @shade? inte >hur|vad|om|varför
    säkert|nog|kanske|förmodligen|antagligen|troligen|tydligen|garanterat|uppenbarligen, måste ~1 tycka|tro|hata|vara
    // The fear that goes before a clause makes it a thought.
    <@fear|@fear_för|@fear_över att @anySubject|@determiner|@person|@definite
  `,
  likely: `
    kommer ~2 att, kommer jag? @shade? inte, skulle, aldrig, @verdict, är ~3 @graded, är jag|det? @shade? för|så >!sent
    ändå|typiskt|verkar|betyder|bevisar, kan ~2 inte, inte kan, än jag|mig $, @comparative än, den enda, som om
    ingen|alla|alla_andra|allt|allting|inget|ingenting är|har|går|blir|hjälper|funkar|vill|kan|klarar|lyckas|ser|gör
    jag förlorar|hatar|vill|behöver|vågar, <jag_@finite|@finite_jag alltid|jämt|allt|ingenting, alltid @finite jag
    han|hon|de|alla vill, ljuger, lämnar mig, alla andra, går ~2 fel|åt_helvete|åt_skogen, funkar|går|hjälper ~1 inte, bort mig
  `,
  faint: `
    ^ om, alltid|jämt|ständigt|bara|ens|någonsin|ju|längre, mitt liv, måste|blir, allt|allting|ingenting|alla|ingen, @minding
  `,
};

export const events: WeightedPatterns = {
  sure: "igår|imorse|förrgår|häromdagen|nyss|nyligen, i går|morse|helgen|måndags|tisdags|onsdags|torsdags|fredags|lördags|söndags, förra @timeUnit, @timeUnit sedan|sen",
  likely: `
    @past, @supine, idag|ikväll|inatt, i dag|kväll|natt, varje|nästa|hela @timeUnit, @number @timeUnit, på? @weekday, klockan @number
    ^ när|medan|innan|efter_att >!@finite, är|var|blev @shade? inte @shade? @feeling, var|blev ~2 på|i|hos|sen|försenad|inte_bjuden|uppsagd|inställt|inställd
    kommer ~2 att? hälsa|flytta|börja|åka|anlända|resa|komma, ska ~1 på|till|ha|hålla|träffa|åka|flytta
  `,
  faint: `
    var|blev|hade|kunde|ville, @number, imorgon|i_morgon|ofta|brukar, @doing, @doing alltid|aldrig, ^ min|mitt|mina @word? @person
    på|i|till jobbet|skolan|kontoret, möte|mötet|fest|festen|prov|provet|tenta|tentan|mejl*|sms|meddelande*|presentation*|*intervju*|bråk|avslag
  `,
};

export const hunches = `
  är|kan|måste|vill|har|gör|blir|kommer|får|finns, @minding, ^ @anySubject >!var|blev|hade|@past, inte $, ^ så|vad|vilken|inte|nu
`;

export const questions = `
  ^ varför, ^ vad|hur|vem|när @finite >@anySubject, tänk om
  ^ är|kommer|kan|ska|duger jag >ens|någonsin|verkligen|för|aldrig
`;
