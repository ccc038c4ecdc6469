import type { Classes } from "@/types/lexicon";

/** Words that pass a verdict. */
export const judgingWords: Classes = {
  // Said of a person, these are labels.
  harsh: `
    stupid|dumb|idiotic|useless|worthless|pathetic|incompetent|inadequate|unlovable|unloveable
    unlikable|unlikeable|unworthy|undeserving|ugly|fat|unattractive|undesirable|hideous|gross|disgusting
    lazy|weak|boring|annoying|weird|awkward|selfish|rude|cruel|evil|heartless|careless|clumsy|crazy
    insane|broken|damaged|defective|flawed|incapable|inferior|insignificant|unimportant|invisible
    irresponsible|unreliable|inconsiderate|disrespectful|ungrateful|thoughtless|immature|childish
    arrogant|ignorant|toxic|needy|clingy|foolish|silly|inept|unqualified|untalented|unprofessional
    unreasonable|unfit|unwanted|unloved|uninteresting|dishonest|untrustworthy|manipulative|nasty
    controlling|judgmental|insensitive|uncaring|unkind|spoiled|greedy|fake|lame|cursed|doomed
    unemployable|disposable|replaceable|repulsive|unsuccessful|unproductive|disorganized|forgetful
  `,
  insult: `
    failure|failures|loser|losers|idiot|idiots|fool|fraud|impostor|imposter|burden|disappointment|joke
    jerk|jerks|moron|morons|coward|freak|liar|liars|monster|wreck|disgrace|embarrassment|nuisance
    asshole|assholes|bitch|bastard|pig|slob|trash|garbage|crap|shit|screwup|screw_up|fuck_up|outcast
    weirdo|hypocrite|quitter|pushover|doormat|narcissist|lost_cause|waste_of|piece_of_shit|let_down_to
  `,
  poor: `
    bad|terrible|horrible|awful|worst|lousy|rubbish|crappy|shitty|hopeless|pointless|meaningless
    impossible|unfair|unjust|ridiculous|unbearable|unacceptable|wrong|ruined|screwed|disaster
    nightmare|catastrophe|mess|waste|outrageous|absurd|futile|unlucky|humiliating|shameful
  `,
  // Ordinary adjectives, which judge only as a predicate: "it is hard", "I am not smart".
  graded: `
    good|great|better|best|worse|hard|harder|difficult|easy|easier|fair|right|okay|ok|fine|normal
    smart|smarter|clever|intelligent|pretty|prettier|beautiful|attractive|thin|strong|capable|worthy
    worth|important|interesting|funny|fun|nice|kind|mean|perfect|successful|lovable|likable|special
    safe|dangerous|scary|embarrassing|frustrating|exhausting|overwhelming|depressing|stressful|serious
    possible|ready|able|unable|enough|alone|stuck|trapped|behind|different|strange|slow|poor|over
    talented|qualified|competent|loved|wanted|needed|valued|appreciated|respected|liked|welcome
    responsible|true|real|healthy|lucky|tough|painful|sensitive|cold|sure|cut_out|meant|much|old
  `,
  verdict: "@harsh, @insult, @poor",
  calamity: `
    fail|fails|die|lose|fire|fired|hate|laugh|judge|reject|leave|ruin|mess|screw|embarrass|think
    regret|suffer|hurt|dump|cheat|abandon|freeze|panic|kill|crash|break|fall|end_up|go_wrong|find_out
  `,
  upset: `
    mad|angry|upset|annoyed|disappointed|ashamed|bored|sick|tired|fed_up|furious|embarrassed|jealous
    unhappy|interested|frustrated|irritated|disgusted
  `,
  scheming: `
    ignoring|avoiding|judging|lying|cheating|using|laughing|mocking|hiding|plotting|punishing
    manipulating|disrespecting|pretending|talking_about|making_fun|out_to_get|against|taking_advantage
  `,
  fear: `
    afraid|scared|worried|terrified|anxious|nervous|frightened|concerned|paranoid|panicked|petrified
    fear|feared|worry|worrying|convinced|certain
  `,
};
