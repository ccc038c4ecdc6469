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
    clueless|obnoxious|hateful|spiteful|vain|petty|cheap|stingy|entitled|bossy|overbearing|dull
    irrational|paranoid|oversensitive|dramatic|mediocre|inefficient|naive|gullible|cowardly
    reckless|sloppy|unhelpful|unsupportive|disloyal|unfaithful|racist|sexist|creepy|unpopular|irrelevant
    expendable|forgettable|unbearable|insufferable|unintelligent|undisciplined|unmotivated|abnormal
  `,
  insult: `
    failure|failures|loser|losers|idiot|idiots|fool|fraud|impostor|imposter|burden|disappointment|joke
    jerk|jerks|moron|morons|coward|freak|liar|liars|monster|wreck|disgrace|embarrassment|nuisance
    asshole|assholes|bitch|bastard|pig|slob|trash|garbage|crap|shit|screwup|screw_up|fuck_up|outcast
    weirdo|hypocrite|quitter|pushover|doormat|narcissist|lost_cause|waste_of|piece_of_shit
    bully|brat|creep|slacker|dummy|klutz|laughing_stock|dick|prick|snob|outsider|misfit|letdown|liability|bore
  `,
  poor: `
    bad|terrible|horrible|awful|worst|lousy|rubbish|crappy|shitty|hopeless|pointless|meaningless
    impossible|unfair|unjust|ridiculous|unbearable|unacceptable|wrong|ruined|screwed|disaster
    nightmare|catastrophe|mess|waste|outrageous|absurd|futile|unlucky|humiliating|shameful
    dreadful|intolerable|inappropriate|insulting|unforgivable|inexcusable|bullshit|rigged|hell|torture
  `,
  // Ordinary adjectives, which judge only as a predicate: "it is hard", "I am not smart".
  graded: `
    good|great|better|best|worse|hard|harder|difficult|easy|easier|fair|right|okay|ok|fine|normal
    smart|smarter|clever|intelligent|pretty|prettier|beautiful|attractive|thin|strong|capable|worthy
    worth|important|interesting|funny|fun|nice|kind|mean|perfect|successful|lovable|likable|special
    safe|dangerous|scary|embarrassing|frustrating|exhausting|overwhelming|depressing|stressful|serious
    possible|ready|able|unable|enough|alone|stuck|trapped|behind|different|strange|slow|poor|over
    talented|qualified|competent|loved|wanted|needed|valued|appreciated|respected|liked|welcome
    responsible|true|real|healthy|lucky|tough|painful|sensitive|cold|cut_out|meant|much|old
    empty|unsafe|helpless|powerless|inevitable|necessary|decent|cool|attracted|equipped|prepared|worthwhile
    hurtful|irritating|infuriating|disappointing|discouraging|upsetting|terrifying|confusing|tiring|unhealthy
    complicated|unusual|suspicious|odd|shy|priority|problem|mistake|experienced|alright|unnoticed|honest|loyal|faithful|reliable|proud|productive|creative
  `,
  verdict: "@harsh, @insult, @poor",
  calamity: `
    fail|fails|die|lose|fire|fired|hate|laugh|judge|reject|leave|ruin|mess|screw|embarrass|think
    regret|suffer|hurt|dump|cheat|abandon|blame|forget|freeze|panic|kill|crash|break|fall|end_up|go_wrong|find_out
  `,
  upset: `
    mad|angry|upset|annoyed|disappointed|ashamed|bored|sick|tired|fed_up|furious|embarrassed|jealous
    unhappy|interested|frustrated|irritated|disgusted
  `,
  scheming: `
    ignoring|avoiding|judging|lying|cheating|using|laughing|mocking|hiding|plotting|punishing
    manipulating|disrespecting|pretending|talking_about|making_fun|trying_to|seeing_someone|having_an_affair|faking|rejecting|gossiping|out_to_get|against|taking_advantage
  `,
  // Verbs that interpret what someone did, where an onlooker would only describe it.
  wronging: `
    used|uses|betrayed|betrays|abandoned|abandons|disrespected|disrespects|humiliated|scammed|tricked
    fooled|manipulated|manipulates|played|replaced|exploited|deceived|lied_to|forgot_about|gave_up_on
    took_advantage_of|takes_advantage_of|looks_down_on|look_down_on|failed|cheated|insulted
    hated|doubts|doubt|ignores|underestimates|disrespect|walk_all_over|walks_all_over
  `,
  driving: "push|pushed|pushing|drive|drove|driven|driving|scare|scared|chased",
  misjudging: "chose|picked|trusted|married|said|did|made|took",
  declining: `
    falling|losing|failing|wasting|ruining|letting|bothering|annoying|boring|disappointing|overreacting
    drowning|dying|burdening|hurting|messing|screwing|slipping|spiraling|spiralling|missing_out|running_out
    going_crazy|going_insane|going_mad|going_nowhere|getting_worse|getting_old|getting_fat|holding_@object_back
    going_badly|kidding_myself|fooling_myself|going_downhill|going_wrong|throwing_my_life_away|turning_into|becoming|ripping_me_off|making_things_worse
  `,
  quality: `
    talent|talents|skill|skills|willpower|control|discipline|future|purpose|value|worth|life|friends
    respect|luck|choice|chance|hope|idea|clue|personality|confidence|motivation|right|business|manners
    point|use|way|reason|excuse|good|one|place|sense|faith|options|potential|interest|regard
  `,
  fear: `
    afraid|scared|worried|terrified|anxious|nervous|frightened|concerned|paranoid|panicked|petrified
    fear|feared|worry|worrying|convinced|certain
  `,
};
