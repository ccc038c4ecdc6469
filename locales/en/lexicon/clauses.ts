import type { ClausePatterns, FramePatterns } from "@/types/lexicon";

export const clauses: ClausePatterns = {
  starts: `
    // A subject, shown to be one by its form or by the verb after it.
    @subject
    <!@preposition|@determiner it|this|that|there|you|things|life|today|tomorrow @adverb? @adverb? @finite
    @indefinite else? @adverb? @adverb? @finite|@doing
    nobody|no_one|everyone|everybody @adverb? *s, <!@preposition|@determiner other @word @adverb? @auxiliary|@pluralFinite|find
    <!@preposition people|things|you @adverb? @pluralFinite, so|too many|much @word? @finite|@pluralFinite
    <!@preposition @determiner @word? @word @adverb? @auxiliary
    <!@preposition @determiner @word? @person @adverb? @finite|@pluralFinite|@doing
    <!@preposition my|our|the @word @adverb? @finite, <!@preposition my|our @word @word @past >@determiner|@object
    <!@preposition a|an @word @finite me
    <!@preposition my @word? @person and i
    all|none|one of? my|them|this|it @word? @word? @auxiliary, of course
    all|everything|whatever|nothing i|we @adverb? do|try|touch|say|want ~1 @finite
    ill never|be|always|fail|get|lose|end|probably|have
    // Questions, guesses and exclamations.
    what if, why|how @auxiliary|me|bother|come|dare, what is wrong|the_point|his|her|their, what a|an
    <@word should|must not? have @participle, <!@determiner|@be|@degree|my worst @word ever, <@word how @verdict
    <@word|again total|complete @insult $
    what|who|where|when am|do|did|will|should|can|would|is|does|have not? @anySubject
    am|should|will|can|do|does|is|are|would not? @subject >!@finite
    many|most|some|other|all people @finite|@pluralFinite
    here we go, anything less, whatever >i, maybe|perhaps|if_only >@anySubject|@determiner
    but|however, <!a when|while|after|before|since >@subject|my|the|someone
    // A feeling tacked on to an event.
    and|then|so now? @adverb? felt|feel|feeling|thought|kept_thinking|started_thinking
    and was|am|got|became @degree? @degree? @feeling
    which made|makes|left|leaves me
  `,
  dependents: `
    if|unless|until|whether|although|even_though|even_if|whenever|every_time|no_matter
    <@word who|which|where >@finite|@subject|@adverb
    <@word|@object|up|out|it when @subject >@be|do|does|have|has|can|@doing|@minding
    <@word that >@subject|@indefinite|@determiner
  `,
  joiners: `
    so >!many|much|far|long|that
    and|but|then|because|or|yet|however|plus|anyway|now|which_means
    <@feeling that
  `,
  keepTogether: `
    // Words that a clause depends on.
    <!to think|thinks|thinking|thought|know|knows|knew|believe|believes|guess|bet|hope|wish|suppose|say that?
    feel|feels|felt|seem|seems|means|sure|realize|realized|realised|noticed|found_out|heard that?
    said|says|told_me|tells_me|told_him|told_her|told_them|tell_me that?
    like|as_if|as_though|than|as|maybe|perhaps|what_if|if_only|how_come|how_dare|sometimes
    <!a why|how|what|who|where|when|while|after|before|since|whatever|way|once
    everything|anything|nothing|all >i_@adverb|i_do|i_did|i_try|i_touch|i_say|i_want|i_can|i_could
    <@determiner thing|things|one|person|people|reason|moment >@subject
    why|how|what|who|where|when @auxiliary not?
    <!@anySubject|to|not am|should|will|can|do|does|did|is|are|would|could|was|have not? >@anySubject
    my @word? @person and, all|none|one|some|most of, many|most|some|other|all >people|things, ^ all, here we, of course, no matter how|what ~1, nothing|anything but
    ^ yesterday|today|tonight|this_morning|last_night|last_week|recently|lately|earlier|later
    ^ honestly|clearly|obviously|apparently|surely|probably|well|okay|ok|oh|ugh
  `,
};

export const frames: FramePatterns = {
  thoughtOpeners: `
    i @adverb? do_not? @adverb? think|believe|guess|bet|suppose|suspect|doubt|assume|reckon >!about|of
    i @adverb? wish|wished|hope|wonder|wondered|assumed|figured|believed|suspected
    i am|was @degree? not? sure|convinced|certain
    feel|feels|felt|feeling|seems|seemed|sounds @degree? like|as_if|as_though
    i @adverb? feel|felt that >@anySubject|@determiner
    i @adverb? feel >@subject, i have @adverb? thought|believed|felt that
    i @adverb? get|got|have|had the|a|this feeling|sense|impression
    it is almost? like|as_if
    makes|made me think|wonder|believe|question
  `,
  leadIns: `
    i|and @adverb? thought to_myself? that? >!about|of
    i|and @adverb? keep|kept|started|began|was|am|could_not_stop|can_not_stop|could_not_help thinking to_myself? that? >!about|of
    i|and @adverb? started|began to think that? >!about|of
    i @adverb? told|tell|said_to|keep_telling|kept_telling myself that?
    my first|immediate|only|automatic? thought|thoughts was|is|were that?
    i was like >@anySubject|@questionWord|oh
    all i could|can think was|is that?
  `,
  speechOpeners: `
    i|we @adverb? have|had? said|told|asked|texted|replied|explained|mentioned >!nothing|too|the_wrong|something|no|yes|hi|hello|a|for|about
    being told|asked, @word saying that
    <!@questionWord|whatever|everything|anything he|she|they|@person|someone|everyone|people @adverb? has|have|had|is|would|keep|keeps|kept? said|says|say|saying|telling|ask|complain|swears|swore|insists|insisted|told|tells|asked|asks|yelled|shouted|screamed|texted|replied|wrote|announced|explained|mentioned|complained|claims|claimed|admitted >!nothing|too|the_wrong|something|no|yes|hi|hello|goodbye|a|me_to|for|at|about
    he|she|they|@person|someone @be? @adverb? called|calls|calling me >!back
    i was|got|have_been told, i read|heard that
  `,
};
