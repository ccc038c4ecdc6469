import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

// Event patterns are kept short, so that they never overrule a verdict inside them.

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be ~3 @poor, ich|das|es|er|sie @was @shade? @shade? ein|eine? @harsh|@insult, das war @shade? @poor|ein_fehler
    fühle|fühlte ich? mich @shade? @shade? @harsh, stimmt ~3 nicht, mit mir ~1 nicht stimmt, kein|keinen|keine @quality
    bringt|nützt ~3 nichts, verdiene, nicht|es|anders|besseres verdient, zu viel für mich, mir ~2 zu viel
    nichts|nie ~2 richtig|hin|auf_die_reihe|gebacken|erreicht, hasse mich|mein*, passiert ~2 immer|nur mir, immer ich
    nie|niemals ~2 geliebt|gemocht|respektiert, null @word, nicht mal|einmal das, zählt|zähle ~1 nicht|nichts, gehöre|passe ~3 nicht|nirgend*, enttäusche|nerve|versage|genüge|störe|blamiere
    // Helplessness and guesses.
    schaffe|kriege|packe|halte|ertrage ~4 nicht|nie|nichts, nicht|nie|nichts ~1 schaffe|aushalte|hinkriege
    kann ich? @shade? @shade? nichts|nicht_mehr|niemandem, weiß ich? @shade? nicht mehr? >wie|was|ob|weiter|warum
    @guess|hoffentlich, wenn ich doch|nur|bloß
    // The fear that goes before a clause makes it a thought.
    <@fear|@fear_davor dass|ob
  `,
  likely: `
    @will, @would, nie|niemals, @verdict, @be ~3 @graded, @graded @be, @be ich|es|das? @shade? @shade? zu|so
    eh|sowieso|wohl|typisch|scheint|bedeutet|beweist, kann ~3 nicht, als ich $, @comparative als, nur ich, einzige
    niemand*|keiner|alle|jeder|alles|nichts @be|hat|haben|geht|läuft|klappt|hilft|will|kann|hört|ändert|kriegen|schaffen
    ich brauche|hasse|will|bleibe|verliere, <ich_@first|@first_ich immer|ständig|dauernd|alles|nichts, immer|ständig @first ich
    er|sie|die|alle will|wollen, will|wollen ~1 mich|mir|nur, verlässt|betrügt|lügt|verliere|ende|fliege|falle, alle anderen, schief, klappt|funktioniert ~2 nicht
    wie peinlich, @was ~2 peinlich, mich ~2 blamiert, im griff, keinen|niemanden|niemandem
  `,
  faint: `
    ^ wenn|falls, immer|ständig|dauernd|genug|einfach|überhaupt|nur|egal, nicht mehr, mein leben, muss|darf|soll
    alles|nichts|alle|jeder|niemand|keiner, @minding
  `,
};

export const events: WeightedPatterns = {
  sure: "gestern|vorgestern|vorhin|neulich, letzte*|vergangene* @timeUnit, vor @number|einer|einem @timeUnit",
  likely: `
    @past, @participle, heute, heute|am|jeden|jede|nächste*|diese* @timeUnit, @number @timeUnit|uhr, @weekday, um @number
    seit ~2 @timeUnit, ^ als|nachdem|während|bevor, bin|war @shade? nicht @shade? @feeling, @was ~2 im|in|auf|bei|beim|zu_spät
    @will ~5 stattfinden|ankommen|besuchen|umziehen|operiert|geliefert|anfangen
  `,
  faint: `
    @was, hatte|hatten|konnte|konnten|wollte|wollten, @number, <@word lassen $, morgen|oft|meistens|gerade, @doing
    immer|nie @preposition|den|die, @doing immer|nie, <@doing immer|nie, ^ mein|meine @word? @person
    auf|bei|in|zur der? arbeit|schule|uni, büro|meeting|besprechung|party|feier|prüfung|klausur|termin|mail|nachricht|präsentation|*gespräch|streit|absage
    // Listed so that it is not read as "schön".
    schon @number
  `,
};

export const hunches = `
  @be|kann|können|muss|will|wollen|habe|hat|haben|macht|mache|gibt|geht, @minding, ^ @anySubject >!@was|@past, nicht $, ^ so|wie|was|kein*|nicht|wieder|jetzt
`;

export const questions = `
  ^ warum|wieso|weshalb|wozu, ^ was|wie|wer|wann|womit|wofür @finite, was wenn
  ^ bin|werde|kann|soll ich >überhaupt|jemals|je|denn|wirklich|zu|etwa
`;
