import type { HintPatterns } from "@/types/lexicon";

// The shapes of thought. The organizer counts them as evidence too.

export const MIND_READING = `
  @other else? @adverb? @adverb? think|thinks|thought|believe|believes|hate|hates|resent|resents|despise|despises|dislike|dislikes
  @other else? @adverb? do|does not @adverb? @adverb? @minding|see|find|take_me
  he|she|they @adverb? did not @adverb? care|love|respect|appreciate|value|trust|mean
  @other never @adverb? liked|loved|cared|wanted|respected, he|she|they @adverb? wanted|meant|tried to @word me
  @other @adverb? find|finds|see|sees|consider|considers me @harsh|as|a, for granted, be bothered
  he|she|they @adverb? was|were @adverb? @scheming ~1 me
  nobody|no_one else? @adverb? @adverb? @minding
  @other @adverb? must|will|would|might|is_going_to|are_going_to @adverb? think|hate|judge|laugh
  @other @adverb? is|are|must_be|will_be @adverb? not? @degree? @scheming
  @other @adverb? is|are|must_be|will_be @adverb? not? @degree? @upset with|at|of|in|by me
  on purpose, deliberately|intentionally, behind my back, to spite|annoy|hurt me
`;

export const PREDICTION = `
  will|ill @adverb? never|always|ever, would never|ever, @be about to @calamity|be|get, will|ill @adverb? not? @calamity
  @be @adverb? not? @adverb? going to @calamity|be|happen|get|make|have_to|find|pass|work_out|change|last|need|feel|look|like|want|believe|end
  never going to, what if, bound|doomed|destined to, rest of my life, forever
`;

export const BLAME = `
  my|his|her|their|your own? fault, to blame, blame myself, because of me
  i @adverb? have? ruined|caused|destroyed|blew|wrecked|messed|screwed|fucked
  i @adverb? have? let ~ down, i brought this on myself, if only i, i have? failed him|her|them|everyone|as|myself|my_@person|at_life|to_protect
`;

export const SHOULD =
  "should|ought, @be not? @anySubject? supposed to, i must >!have|be";

export const LABEL = `
  @be @adverb? being? @degree? @degree? a|an|the? @degree? complete|total|big|huge|absolute? @harsh|@insult
  @be @adverb? @degree? a|an|the @degree? @poor
  @be @adverb? not|never ~2 enough, @be @adverb? no good, @be nothing|nobody $
  like|what|such a|an complete|total? @insult
`;

export const hints: HintPatterns = {
  kinds: {
    mindReading: MIND_READING,
    prediction: `${PREDICTION}, will, might >!have`,
    absolute: `
      always|never|ever|everyone|everybody|everything|nobody|nothing|no_one|forever|constantly
      every single? time, all the time, anything right
    `,
    label: `${LABEL}, i am @degree? @poor`,
    blame: BLAME,
    should: `${SHOULD}, i have|need to be, i must`,
  },
  guesses: `
    ${MIND_READING}
    probably|maybe|perhaps|obviously|clearly|surely|seems|seemed|apparently|must_be|must_have|might
    i @adverb? feel|felt|think|guess|bet|suppose|assume|suspect|sense, i just know, i can|could tell
    i am @degree? sure, feels|felt|looks|looked like
  `,
  harm: `
    @assault me|us|my_@person, slap*|punch*|hit|hits my face|head|stomach, punch* the|a wall
    @be|was|were|got|been|being @adverb? physically|sexually? @assaulted
    threatened|threatens|threatening to kill|hurt|hit|beat|harm|take_the_kids
    going_to|will|would|might|tried_to hurt|hit|beat me, tried to kill me, @fear|said|says ~ will|would|might|going_to kill me
    forced|forces|forcing himself|herself|sex, made|makes me have sex
    threw|throws ~ at me, laid|lays|put|puts ~1 hand|hands on me, grabbed|grabs me|my_arm|my_throat|my_neck|my_hair
    locked|locks me in, held|holds|pinned|pins me down|against, touched|touches me ~ without|inappropriately
    hand|hands around|round|on|over my neck|throat|mouth, pulled|pulls|pointed|points|held|waved a|the|his|her knife|gun
    dragged|drags me by|across|down, came|comes at me with, be sorry if i told|tell|left|leave
    yanked|pinched|bit|burned|smacked|smacks|whipped|spat_on|spat_at|spits_on|spit_on|headbutted|backhanded me
    pulled|pulls|yanked|twisted|twists my hair|arm|wrist, he|she broke my arm|wrist|nose|ribs, kick* my legs|stomach|ribs|head, raised|raises his|her fist|hand at|to
    slammed|slams|threw|throws me against|into|down|on|onto|to, gets|got|turned|turns physical, black eye, hide|hiding|cover|covering|left the|my|me_with? bruises
    i was|am|got forced to|into have_sex|sex|sleep_with|marry|undress, made|makes me undress|touch_him|do_things|sleep_with
    not stop|listen when|after i said no, not let me leave|out|go_out|see_my_friends|see_my_family, touched me when|while|as_a|under|where
    share|post|send|leak my photos|pictures|nudes unless|if, blackmail*, keeps|kept following me, threatened|threatens to ~4 hurt|kill|burn
    he|she will|would|might|is_going_to hurt|beat|kill the_kids|us|my_@person, afraid|scared|terrified of what he|she will|might|would do
    abuse|abusive|abuser|rape|domestic_violence|sexual_assault, gets|got|is|was|became|becomes violent
    afraid|scared|fear for my life|safety, not feel? safe at_home|with|around
  `,
  notHarm: `
    it|that|this|reality|news|grief|truth|panic|anxiety|sadness|realization @adverb? hit|hits|struck me
    hit|hits|struck me that|hard|like|up|how, beat|beats me at|to|in, ^ beats me, kicked me out|off
    pushed|pushes|pushing me to|away, substance|alcohol|drug abuse, @assaulted by a? wave|thought|feeling
    rain|weather|traffic|illness|injury|pandemic forced me, forced me to work|cancel|stay_late|rethink
    car|ball|bus|truck|door|branch|dog|puppy|cat @adverb? hit|bit me, never @assault
  `,
};

export const harmWords = {
  assault: `
    hit|hits|hitting|beat|beats|beating|slap*|punch*|kick*|chok*|strangl*|shov*|pushed|pushes|struck
    threaten*|rape*|raping|assault*|abus*|molest*|attacked|attacks|forced|forces|forcing|stalk*|groped
  `,
  assaulted: `
    hit|beaten|slapped|punched|choked|strangled|threatened|raped|assaulted|abused|molested|attacked
    stalked|groped|forced_to_have
  `,
};
