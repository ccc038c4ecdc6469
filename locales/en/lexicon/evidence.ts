import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be @adverb? not? @degree? @degree? a|an|the? @poor
    i was|looked|sounded|acted @degree? a|an|like_a|like_an? @harsh|@insult
    made a fool|idiot of, wrong with me, no point|hope|use|way|future|chance|right, the point
    suck|sucks, deserve|deserves|deserved, good enough, too much $, anything right
    hate myself|my_life|this|it|my_body, give up, better off
    // Helplessness and guesses.
    can not|never @adverb? do|take|handle|cope|stand|deal|believe|trust|win|go_on|live|bear|keep|get_anything
    do not @adverb? know|understand|see what|how|why|if|whether|where|who
    maybe|perhaps|probably, must @adverb? not? be|have|think|hate|like|care, if only
    could|would not? have @participle
    // The fear that goes before a clause makes it a thought.
    <@fear|@fear_that @anySubject|my|the ~2 would|will|might|could|had|was|were|am|is|are
  `,
  likely: `
    will|might|may|would|must, can not|never, @be @adverb? not? going to >!the|a|my|school|work|bed|college
    @verdict, ^ if, never|always >!@past|@participle|@doing
    @be @adverb? not? @degree? @degree? a|an|the|as? @graded
    @be @adverb? not? being, @be @adverb? too|so|such|just|never|always
    everything|nothing|nobody|no_one|everyone|everybody else? @adverb? @be|@minding|goes|works|has|matters|leaves|gets
    i|we @adverb? do_not? @adverb? need|want|hate|belong|matter|fit|know|understand|care|like|trust
    i|we @adverb? have to, need|needs to, @other @adverb? @minding
    i have no|nothing|nobody, there is no|nothing|something, seem|seems|means, anymore, enough
    not fair|right|worth, how dare, obviously|clearly|surely, better|worse than
  `,
  faint: `
    @anySubject @adverb? @be, @be not, do|does not, can|could
    everything|nothing|anything|everyone|everybody|anyone|nobody|no_one|people, ever, life, myself
    too|at_all, fail|failing|losing|wasting|wasted|ruin*
  `,
};

export const events: WeightedPatterns = {
  sure: `
    @subject|@person|someone @adverb? @past|had|was|were ~8 yesterday|today|ago|last_@timeUnit|this_morning
  `,
  likely: `
    @subject|@person|someone|it @adverb? @adverb? @past|had|hit|quit|put|cut
    did not, was|were @adverb? not? *ing|@participle|late|at|in|on
    have|has|had|is @adverb? not? been, have|has|had @adverb? not? @participle, would @adverb? @past
    yesterday|today|tonight|tomorrow|recently|lately|earlier|ago|currently
    last|next|this|every|each|other|past @timeUnit, @number of? @timeUnit, for a? @timeUnit, @weekday
    used to, ^ when|while|after|before|since|during, at @number
    i|we @adverb? have a|an|@number, i am @number
    will @adverb? be? arrive|arriving|visit|visiting|start|begin|open|close|meet|held|away|moving|coming
  `,
  faint: `
    @past, was|were|had|did, could not, @number
    @anySubject|@person @adverb? @be @adverb? *ing|at|in|on|married|pregnant|@past
    @subject|@person @adverb? do_not|does_not? @doing, @person @adverb? has|have
    my @word? @person, at work|school|home|the, meeting|interview|party|exam|test|email|appointment
  `,
};

export const questions = `
  what if, how come|dare, ^ why, ^ what|who|how|where|when @auxiliary
  ^ am|is|are|do|does|did|will|should|can|could|would|was|have not? @anySubject|my
`;
