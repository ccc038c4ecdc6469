import type { FeelingPatterns } from "@/types/lexicon";

// Words such as "down" and "hurt" name a feeling only after a verb of feeling.
function felt(words: string): string {
  return `<@feltAs ${words}`;
}

// Words such as "lost" and "rejected" also tell of events, unless the verb is "feel".
function onlyFelt(words: string): string {
  return `<@onlyFeltAs ${words}`;
}

const names = {
  Anxious: "anxious|anxiety|anxiously|uneasy|on_edge|apprehensive",
  Worried: "worried|worry|worries|worrying|concerned",
  Nervous: "nervous|nervousness|jittery",
  Scared:
    "scared|afraid|frightened|terrified|fearful|fear|petrified|terror|scares|terrifies|frightens",
  Panicked: "panic|panicked|panicky|panicking|freaked_out|freaking_out",
  Dread: "dread|dreading|dreaded",
  Stressed: `stressed|stress|stresses|stressing, ${felt("tense|pressured")}`,
  Overwhelmed: "overwhelmed|overwhelms",
  Sad: `sad|sadness|sadder|saddened|unhappy|sorrow|tearful|gloomy, ${onlyFelt("down|low|blue")}`,
  Depressed: "depressed|depression",
  Miserable: `miserable|misery, ${onlyFelt("awful|terrible|horrible|bad")}`,
  Heartbroken: "heartbroken|heartbreak|brokenhearted",
  Devastated: `devastated|gutted, ${felt("crushed")}`,
  Grief: "grief|grieving",
  Hurt: felt("hurt|wounded"),
  Upset: "upset|upsets|distressed|distraught",
  Disappointed: `disappointed|bummed, ${onlyFelt("let_down|disappointment")}`,
  Discouraged: `discouraged|disheartened|demoralized|deflated, ${onlyFelt("defeated")}`,
  Hopeless: `hopelessness|despair|desperate, ${onlyFelt("hopeless")}`,
  Helpless: "helpless|helplessness|powerless",
  Trapped: onlyFelt("trapped|stuck"),
  Lonely: `lonely|loneliness|lonelier, ${onlyFelt("alone|isolated")}`,
  Rejected: onlyFelt("rejected|unwanted|unloved|abandoned|rejection"),
  "Left out": onlyFelt("left_out|excluded|ignored|invisible"),
  Unappreciated: onlyFelt("unappreciated|undervalued|used|disrespected"),
  Betrayed: onlyFelt("betrayed"),
  Empty: felt("empty|hollow|emptiness"),
  Numb: "numb|numbness",
  Angry: `angry|anger|angrier|angered|angers|furious|livid|enraged|rage|fuming|outraged|pissed|infuriated, ${felt("mad")}`,
  Annoyed:
    "annoyed|annoys|annoyance|irritated|irritates|irritable|irritation|aggravated|fed_up",
  Frustrated: "frustrated|frustration|frustrates|exasperated",
  Resentful: `resentful|resentment, ${felt("bitter")}`,
  Offended: felt("offended|insulted"),
  Disgusted: "disgusted|disgust|repulsed",
  Jealous: "jealous|jealousy",
  Envious: "envious|envy",
  Ashamed: "ashamed|shame",
  Embarrassed: "embarrassed|embarrassment|mortified|self_conscious",
  Humiliated: "humiliated|humiliation",
  Guilty: "guilty|guilt",
  Regretful: "regretful|remorse|remorseful|regret",
  Insecure: "insecure|insecurity",
  Inadequate: onlyFelt("inadequate|inferior"),
  Worthless: onlyFelt("worthless"),
  Vulnerable: onlyFelt("vulnerable|unsafe|exposed"),
  Confused: `confused|confusion|bewildered, ${onlyFelt("lost|torn")}`,
  Shocked: "shocked|stunned|horrified|in_shock",
  Uncomfortable: felt("uncomfortable"),
  Restless: "restless|agitated|impatient",
  Exhausted: `exhausted|burned_out|burnt_out|worn_out, ${felt("drained")}, ${onlyFelt("tired")}`,
  Bored: "bored|boredom",
  Relieved: "relieved|relief",
  Calm: `calmer|at_peace, ${felt("calm|relaxed|peaceful")}`,
  Hopeful: "hopeful|optimistic",
  Happy: "happy|glad|joy|joyful|delighted|pleased",
  Excited: "excited|thrilled|excitement",
  Grateful: "grateful|thankful|gratitude",
  Proud: "proud",
  Confident: felt("confident"),
  Accepting: onlyFelt("accepting|acceptance"),
};

export const feelingWords = {
  // The commonest feelings, for the patterns that find where a clause begins or a list goes on.
  feeling: `
    @fear, sad|angry|upset|ashamed|embarrassed|guilty|frustrated|annoyed|furious|hurt|lonely|depressed
    disappointed|overwhelmed|stressed|jealous|devastated|humiliated|mad|irritated|happy|relieved|tired
    hopeless|helpless|confused|shocked|exhausted|miserable|heartbroken|empty|numb|rejected|mortified
  `,
  feel: "feel|feels|felt|feeling",
  onlyFeltAs: "@feel @degree? @degree?, @feeling and? @degree?",
  feltAs: "@onlyFeltAs, am|was|got|get|made_me|makes_me @degree? @degree?",
};

export const feelings: FeelingPatterns = {
  names,
  except: `
    // Wished for, foreseen or set phrases.
    will|would|should|could|might|to|can @adverb? not? @adverb? be|feel|get @degree? @feeling|proud|calm|excited
    if i am|was|were|get|feel @degree? @feeling
    happy hour|birthday|anniversary, a|what_a shame, an embarrassment, found|pleaded guilty, guilty pleasure
    anger management, stress test, upset stomach, afraid so|not, do not worry
    a|an @degree? sad|angry|happy|lonely|nervous|anxious @word, sad|angry|happy movie|song|email|face|ending
    upset|embarrassed|humiliated|scared|annoyed|disappointed|worried|confused him|her|them|my|everyone|people
  `,
  self: `
    i|we, my anxiety|anger|fear|stress|depression|guilt|shame|sadness|frustration
    make|makes|made|making|left|leaves|leaving|got|gets|has|had|gives|gave|giving|causes|caused|fills|filled me
    scare*|terrifie*|frighten*|worrie*|upset*|annoy*|frustrat*|irritat*|anger*|stress*|overwhelm* me
    embarrassed|humiliated|disappointed|shocked|confused|saddened|infuriated me|myself
  `,
  others: `
    he|she|they|you|his|their, everyone|everybody|people|someone >@auxiliary|got|felt|seemed|get
    @person >@finite|@adverb|get|feel|look|seem
    @word >is|was|seemed|looked|seems|looks|sounded, ^ @word >got|gets|felt|feels|became
    make|makes|made|making him|her|them|my_@person
  `,
  carriers: `
    @feel, @degree, @adverb, am|was|were|are|is|be|been|being|have|had|get|got|getting|became|started|began|to
    and|or|it|this|that|which|a|of|with|lot|much|full|wave|sense|bit|little|out|off|inside|even
    right_now|afterwards|afterward|about_it|about_that|about_this|by_it|by_that|all_day|today|then|again|as_well
  `,
};
