import type { Classes } from "@/types/lexicon";

const SUBJECTS = "i|he|she|we|they";
const OBJECTS = "me|him|her|us|them|myself|himself|herself|themselves";
const THINGS = "it|this|that|there|you";
const INDEFINITES =
  "everyone|everybody|everything|nobody|nothing|someone|somebody|something|people";
const DETERMINERS = "my|our|his|her|their|your|the|a|an|this|these|those";
const BE = "am|is|are";
const MODALS = "will|would|can|could|should|must|might|may|shall";
const AUXILIARIES = `${BE}|was|were|do|does|did|have|has|had|${MODALS}`;
const PREPOSITIONS =
  "to|of|in|on|at|for|with|about|from|by|into|over|without|around|behind|during|towards|toward|against|through|between|than|like|as";
const QUESTION_WORDS = "why|how|what|who|where|when|which";
const LINKS =
  "and|but|or|so|because|if|while|since|although|though|until|unless|after|before|then";
const FREQUENCY = "always|never|ever|constantly|still|often|usually|sometimes";
const ADVERBS = `${FREQUENCY}|just|really|even|also|only|all|both|probably|actually|honestly|clearly|obviously|definitely|literally|simply|finally|recently|already|almost|nearly|suddenly|accidentally|totally|completely|truly|basically|apparently|secretly|barely|hardly|immediately|currently|now|certainly|surely|seriously`;

/** The small words of English, and its verb forms. */
export const grammarWords: Classes = {
  subject: SUBJECTS,
  object: OBJECTS,
  indefinite: `${INDEFINITES}, no one`,
  anySubject: `@subject, @indefinite, ${THINGS}|things|life`,
  determiner: DETERMINERS,
  be: BE,
  modal: MODALS,
  auxiliary: AUXILIARIES,
  preposition: PREPOSITIONS,
  questionWord: QUESTION_WORDS,
  adverb: ADVERBS,
  degree: `
    so|very|really|too|such|just|quite|pretty|extremely|incredibly|totally|completely
    absolutely|utterly|super|truly|deeply|terribly|slightly|somewhat|rather|more|most
    fucking|damn|freaking|simply|entirely|overly|increasingly|way|a_bit|a_little|kind_of|sort_of
  `,
  // Any word that could be a noun or an adjective.
  word: `
    *, -${SUBJECTS}|${OBJECTS}|${THINGS}|${INDEFINITES}|${DETERMINERS}|${AUXILIARIES}
    -${PREPOSITIONS}|${QUESTION_WORDS}|${LINKS}|${ADVERBS}|not|no|up|out|off|down
    -today|yesterday|again|anymore|maybe|be|been|being
  `,
  person: `
    boss|manager|supervisor|coworker|coworkers|colleague|colleagues|worker|workers|team|client|clients
    customer|customers|teacher|teachers|professor|classmate|classmates|student|students|coach
    friend|friends|roommate|roommates|flatmate|neighbor|neighbors|neighbour|neighbours|landlord
    partner|husband|wife|spouse|boyfriend|girlfriend|bf|gf|ex|fiance|fiancé|fiancee|fiancée|crush
    mom|mum|mother|dad|father|parent|parents|sister|sisters|brother|brothers|sibling|siblings|family
    son|sons|daughter|daughters|kid|kids|child|children|baby|toddler|aunt|uncle|cousin|niece|nephew
    grandma|grandpa|grandmother|grandfather|grandparents|stepmom|stepdad|in_laws|in_law
    doctor|therapist|nurse|dentist|driver|stranger|guy|guys|man|woman|men|women|girl|girls|boy|lady
    dog|cat|others|interviewer|cashier|waiter
  `,
  other: "he|she|they|you, @indefinite, @person",
  past: `
    *ed, -*eed|bed|red|hundred|naked|wicked|sacred|hatred|shed|supposed|tired|bored|married
    -scared|worried|stressed|depressed|ashamed|embarrassed|frustrated|annoyed|overwhelmed|excited
    -interested|disappointed|exhausted|confused|unloved|unwanted|doomed|qualified|talented|complicated
    -need|experienced|unnoticed|wanted|liked|loved|cared|hated|deserved|respected|mattered|wasted|ruined|meant
    -terrified|concerned|irritated|unappreciated|disgusted|devastated|cursed|screwed
    agreed|disagreed|went|got|came|saw|said|told|took|made|gave|left|found|lost|forgot|broke|ran|met
    sent|spent|bought|brought|caught|fell|heard|kept|paid|sat|slept|spoke|stood|threw|woke|wrote|won
    ate|drank|drove|began|became|chose|fought|held|hid|hung|stole|swore|wore|blew|flew|froze|grew
    knew|lent|rang|rode|shook|sold|taught|tore|built|burnt|bit|led|understood|dreamt
    rewrote|overslept|overheard|withdrew|forgave|misunderstood|struck|stuck|slid|spilt|swam|sang|sank|drew|fed
  `,
  participle: `
    @past, been|gone|gotten|seen|taken|given|forgotten|done|written|spoken|eaten|driven|fallen
    stolen|thrown|shown|known|chosen|begun|become|had|put|cut|hit|quit|run|come|set
  `,
  // Verbs whose present tense tells of things done, which an onlooker could see.
  doing: `
    go|goes|come|comes|work|works|live|lives|take|takes|call|calls|text|texts|talk|talks|ask|asks
    say|says|tell|tells|eat|eats|drink|drinks|sleep|sleeps|wake|wakes|walk|walks|drive|drives
    play|plays|watch|watches|visit|visits|meet|meets|buy|buys|pay|pays|spend|spends|start|starts
    cry|cries|yell|yells|argue|argues|fight|fights|stay|stays|sit|sits|cook|cooks|clean|cleans
    send|sends|bring|brings|smoke|smokes|arrive|arrives|leave|leaves|refuse|refuses|study|studies
    share|shares|move|moves|travel|travels|use|uses|begin|begins|ends|opens|closes|runs|happens
    get|gets|give|gives|try|tries|see|sees|keep|keeps|put|puts|turn|turns|hits|screams|shouts
  `,
  // Verbs of the mind, which nobody can observe in someone else.
  minding: `
    think|thinks|believe|believes|care|cares|love|loves|like|likes|hate|hates|want|wants|need|needs
    respect|respects|understand|understands|appreciate|appreciates|trust|trusts|value|values
    know|knows|resent|resents|dislike|dislikes|despise|despises|judge|judges|blame|blames|mind|minds
    prefer|prefers|miss|misses|regret|regrets|listen|listens|notice|notices|enjoy|enjoys|deserve|deserves
    expect|expects|assume|assumes|support|supports|approve|approves|accept|accepts|give_a|gives_a
  `,
  finite: `
    @auxiliary, @past, wanted|liked|loved|cared|hated|wasted|ruined|meant|expects|finds|sees|wins
    felt|thought|hit|put|cut|quit|hurt|let|seem|seems|feels|looks|makes|means
    sucks|matters|thinks|believes|cares|loves|likes|hates|wants|needs|respects|understands|knows
    appreciates|trusts|listens|goes|comes|works|lives|takes|says|tells|gets|keeps|happens|treats
    gives|asks|hurts|scares|bothers|refuses|ignores|tries|talks|yells|blames|helps|deserves
  `,
  pluralFinite: `
    think|hate|care|like|love|want|need|know|see|look|treat|judge|laugh|leave|say|get|make|keep|suck|use|find
  `,
  // An -ing word that tells of something going on.
  ongoing: `
    *ing, -*thing|being|going|boring|annoying|disgusting|embarrassing|controlling|interesting|trying
    -frustrating|exhausting|overwhelming|depressing|humiliating|insulting|irritating|disappointing
    -falling|losing|failing|wasting|ruining|letting|bothering|overreacting|drowning|dying|messing
    -ignoring|avoiding|judging|lying|cheating|using|laughing|mocking|hiding|pretending|undeserving|uncaring
  `,
  routine: `
    take|takes|bring|brings|walk|walks|drive|drives|eat|eats|drink|drinks|sleep|sleeps|wake|wakes|go|goes_to
    visit|visits|cook|cooks|meet|meets|sit|sits|start|starts|arrive|arrives|watch|watches|play|plays|buy|buys
  `,
  activity: `
    sitting|standing|waiting|working|studying|driving|walking|visiting|moving|starting|preparing|planning
    living|staying|watching|reading|writing|cooking|eating|playing|meeting|travelling|traveling|attending
    applying|dating|shopping|cleaning|calling|sleeping|crying|arguing|fighting|yelling|taking_care|coming
  `,
  timeUnit: `
    minute|minutes|hour|hours|day|days|week|weeks|weekend|month|months|year|years|night|nights
    morning|afternoon|evening|summer|winter|semester|@weekday
  `,
  weekday: "monday*|tuesday*|wednesday*|thursday*|friday*|saturday*|sunday*",
  number: `
    0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve
    fifteen|twenty|thirty|forty|several|few|couple
  `,
};
