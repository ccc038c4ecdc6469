import type { WeightedPatterns } from "@/types/lexicon";

import { BLAME, LABEL, MIND_READING, PREDICTION, SHOULD } from "./hints";

// Event patterns look back at their subject with `<`. Matching it too would make
// them long enough to overrule the verdict in "she never liked me".

export const thoughts: WeightedPatterns = {
  sure: `
    ${MIND_READING}, ${PREDICTION}, ${BLAME}, ${SHOULD}, ${LABEL}
    // Verdicts.
    @be @adverb? not? @degree? @degree? a|an|the? @poor
    i|that|it|he|she|they was|were|look|looked|sound|sounded|acted @degree? a|an|like_a|like_an? @harsh|@insult
    that was @degree? @poor|embarrassing|mean|my_fault, was a complete|total|huge? @insult|disaster|mistake|waste
    made a fool|idiot of, wrong with me, what is the point|use, for nothing, my luck, square one
    have|has|is no @word? @quality, none of @determiner business, in trouble, against me
    suck|sucks, deserve|deserves|deserved, good enough, is too much, anything|nothing ~1 right
    was|did|do not ~1 enough, did|said|do|say|doing something|everything|the wrong|bad|stupid
    hate myself|my_life|this|it|my_body|how, give up, better off, happen|happens|happening to me
    have not accomplished|achieved|done anything, someone|somebody better, better things
    // Interpretations in the past tense, which no onlooker could have seen.
    @driving @object|everyone|people away, scared|put @object off, ripped @object off, set me up, threw it|everything all? away
    @misjudging the wrong, missed|blew|lost my only? chance|shot, came across|off as, was|were the problem|reason
    i @adverb? overreacted|bombed|overshared|spoiled|spoilt, made|makes me look|sound|seem, had no right, out of line
    did|does|said it|that|this just|only? to >@word, was|were only|just being, saw right? through, take me seriously
    @auxiliary not @word? ~1 enough, was|were never|not there for, was|were not interested, walk all over, lost faith|interest|respect
    he|she|they only|just wanted|did|got_it|said_it|married|invited|felt|pretended|came_because|asked_because
    // Helplessness and guesses.
    can not|never @adverb? do|take|handle|cope|stand|deal|believe|trust|win|go_on|live|bear|keep|get_anything|seem|be|even
    do not @adverb? know|understand|see what|how|why|if|whether|where|who
    maybe|perhaps|probably, must @adverb? not? be|have|think|hate|like|care, if only
    could|would not? have @participle
    // The fear that goes before a clause makes it a thought.
    <@fear|@fear_that @anySubject|my|the ~2 would|will|might|could|had|was|were|am|is|are
  `,
  likely: `
    will|might|may|must, would be|not_be|rather|like|hate|think|want|not_do|not_care|not_understand
    can not|never, could @adverb? be|lose|die|happen|ruin, @be @adverb? not? going to >!@determiner|school|work|bed|college
    @verdict, @be @adverb? not? @degree? @degree? a|an|the|as? @graded
    @be @adverb? not? being, @be @adverb? too|so|such|never|always, @be @adverb? @declining
    everything|nothing|nobody|no_one|everyone|everybody else? @adverb? @be|@minding|goes|works|has|matters|leaves|gets
    <i|we @adverb? do_not? @adverb? need|hate|belong|matter|fit|understand|care|trust
    <i|we @adverb? want >to|@object|it|this|out|some, <i @adverb? know >@anySubject|that|my
    <i|we @adverb? do not @adverb? want|know
    <he|she|they only|just want|wants|care|cares, need|needs to, have to be|do_everything
    do|does not @adverb? matter|count|pay_off|work_for_me|make_sense|help|get_better
    <he|she|they|people @adverb? @wronging me, i wasted|lack, has|have? give|gives|given|gave up on me
    i @adverb? have? disappointed|annoyed|offended|bored|upset|embarrassed @object|everyone|everybody
    i @adverb? never get|have|do|make|say|learn, make|makes|making ~1 worse, mean|means|meant nothing
    i keep making|messing|screwing|failing|ruining|doing_this, have? lost|losing control|it|my_mind, has to be
    always|never >@minding|@calamity|@doing|pick|do|does|make|makes|has|have_to
    too|so >@graded|easily|badly|little, on my own, something to upset|annoy|offend|hurt, let myself
    he|she|they @adverb? want|wants|wanted to get_rid|leave|hurt|break_up|fire|replace|avoid, want|wants me gone|out
   
    <he|she|they|i|@subject_@adverb faked|pretended|intended|meant|abandoned|neglected|misjudged|provoked
    <he|she|they @adverb? did not like|need|bother|think, was|were always >the
    he|she|they @adverb? @minding @object more|less, take|takes advantage, only tolerate|tolerates|tolerated, there goes
    ^ no >@quality|self_control, ^ worst|typical, ^ how >@verdict, total|complete >@insult, i have to get|make|do ~1 perfect|right
    is|are finished|numbered, i accomplished|achieved nothing, i barely|hardly >@past
    there is no|nothing|something, means, anymore
    @be not? a|an @degree? @word person|human|option, not an option, get|getting ~1 nowhere
    never listens|listen|helps|understands, all i|we @adverb? do
   
    not fair|right|worth, how dare, obviously|clearly|surely, than me|i_am|i_do|mine, the only one
    ^ other people|@person
  `,
  faint: `
    ^ if, i have no|nothing|nobody, always|never >!@past|@participle, enough, at all
    <he|she|they @adverb? want|wants|expect|expects|know|knows|prefer|prefers|enjoy|enjoys|assume|assumes
    everything|everyone|everybody|nobody|no_one, fail|failing|losing|ruin*
  `,
};

const AFTER_SUBJECT = "<@subject|@person|someone|it|@subject_@adverb";

export const events: WeightedPatterns = {
  sure: `
    @subject|@person|someone @adverb? @past|had|was|were ~8 yesterday|today|ago|last_@timeUnit|this_morning
    will @word ~2 at|on|next|in @number|@weekday|@timeUnit
  `,
  likely: `
    ${AFTER_SUBJECT} @past|had|hit|quit|put|cut
    did not, was|were @adverb? not? @ongoing|@participle|late|at|in|on
    have|has|had|is @adverb? not? been, have|has|had @adverb? not? @participle, would @adverb? @past
    yesterday|today|tonight|recently|lately|earlier|ago|currently
    last|next|this|every|each|other|past @timeUnit, @number of? @timeUnit, for a? @timeUnit, @weekday
    used to, would always|often|usually|sometimes, ^ while|after|before|since|during, at @number, ^ @ongoing to|about|at|in|on|with|for|my|a|the
    i|we @adverb? have a|an|@number, i am @number, would|will not start|stop|load|open|turn_on|answer
    will @adverb? be? arrive|arriving|visit|visiting|start|begin|open|close|meet|held|away|moving|coming|at
  `,
  faint: `
    ^ when, freak out, made|told a joke, do not know anyone|anybody, was|were supposed to
    ^ the|a|an @word, in|has|have @verdict @word, @past, was|were|had|did, could not, @number, tomorrow, usually|often|sometimes|a_lot
    @be @adverb? @activity|at|in|on|married|pregnant|@past, can not find|sleep|remember
    <@subject|@person|someone @doing >!*ing|worse|better|everything|nothing, always|never @routine|@past, <@person has|have
    a|an|the @verdict @word, ^ my @word? @person, at work|school|home|the, meeting|interview|party|exam|test|email|appointment
  `,
};

export const hunches = `
  @be >!a|an|at|in|on|@number|@activity|@past|married|pregnant|going_to, do|does not
  have|has >!a|an|@number|@participle|not|to, can|could|would|seem|seems, @minding, @ongoing me|myself
  ^ @anySubject >!@past|@doing|@auxiliary|@adverb|wanted, ^ he|she|they|it|this|that @be|has|have >!@participle|not
  ^ @anySubject @adverb >!@past|@routine|@auxiliary|wanted, ^ @indefinite, keep|keeps @ongoing
  ^ so|such|just|what|how|no|not|another|typical|too|here, so|too @graded|easily, something|anything|everything|nothing|anyone, my life
`;

export const questions = `
  what if, how come|dare, ^ why, ^ what|how @auxiliary, ^ who will|would|am|could|cares
  ^ where|when @auxiliary @anySubject|my
  ^ am|is|are|do|does|did|will|should|can|could|would|was|have not? @anySubject|my
`;
