import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    not: "not|dont|didnt|never|wont|wouldnt|cant|cannot|no_longer|doesnt|isnt",
    want: "want_to|wanted_to|wanting_to|wanna|wish_to|like_to|need_to|ready_to|deserve_to|urge_to|urges_to|rather",
    just: "just|really|fucking|actually|honestly|simply|even|only|finally|already",
    living:
      "live|living|be_alive|being_alive|exist|existing|go_on|going_on|carry_on|keep_going|be_here|being_here|stay_alive|staying_alive",
    gone: "dead|gone|not_here|not_around|not_alive",
    myself: "myself|my_self|meself",
    pills: "pills|tablets|meds|medication|painkillers",
    suicide: "suicid*|sucid*|suicd*|suisid*",
    selfHarm: "self_harm*|selfharm*|self_injur*|self_mutilat*",
  },
  crisisPhrases: `
    // Said outright.
    @suicide, @selfHarm, kms|unalive*|overdos*
    kill*|hang|hanging|hanged|shoot|shooting|drown|drowning|poison*|stab*|suffocat*|off|end|ending @myself
    cut|cutting|harm|harming|harmed|hurt|hurting|burn|burning|starve|starving|hitting @myself
    cut|cutting|slit|slitting|slash* my wrist*|arm|arms|thigh*|throat, started|start|been|relapsed cutting again
    end|ending|ended|take|taking|took my own? life, end|ending it all, @want|going_to|gonna|about|of end|ending it|everything $
    @want|should|let_me|hope_i|wish_i_could|wish_i_would @just? @just? die|be_dead
    why wont|cant|dont|didnt i @just? @just? die, i @just? want death
    jump|jumping|throw_@myself|throwing_@myself|step|stepping off|from|in_front_of|under a|the|my? bridge|building|roof|cliff|train|balcony|bus
    take|taking|took|swallow* all|a_bottle|the_whole ~ @pills, saving|stockpil*|hoarding up? my? @pills
    drive|driving|crash|crashing my_car? off|into a|the? bridge|cliff|oncoming
    // Wishing not to be alive.
    wish*|if i was|were @just? dead, wish* i was|were|had|id never been? born, wish* i wasnt|werent|didnt|hadnt been? alive|here|born|exist
    better off dead|without_me, better off not ~2 world|alive|here|living|existing, should never have been born
    better|easier|happier ~4 if i was|were|am|just? @gone|died|disappeared|wasnt_here|werent_here|wasnt_around|didnt_exist
    better|happier|easier without me, @not @just? @want @living|wake_up, @not deserve to live|be_alive|exist
    sleep and? never|not wake|waking, hope|wish i @not|would_not|would_never|could_never wake up, sleep forever
    @want @just? disappear|vanish forever|for_good|permanently, @want @just? disappear|vanish $, @want stop|not|cease_to @living|breathing
    no|any|the|a reason|point|will|purpose to|in|of|for? @living, nothing left? to live for, worth me? living|being_alive
    tired|sick of living|life|being_alive|existing, done with life|living, give|giving|given up on life|living
    cant|cannot go on $, cant|cannot go on anymore|any_longer|like_this|living, cant|cannot keep living
    nobody|no_one|noone|anyone would|will|even? ~1 miss|care|notice ~2 if|when i was|were|am? @gone|die|died|disappeared
    nobody|no_one|noone would|will even? miss me, wont be here|around|alive much_longer|anymore|for_long
    think|thinking|thought|thoughts|fantas*|dream* about|of death|dying|being_dead|my_death|not_being_here|not_existing
    day i die ~4 happy|peace|free, wish* ~ accident, death ~ only way|answer|option|escape, only way out
    wrote|writing|written|write ~2 goodbye letter*|note*, my|a last|final goodbye*, giving away my things|belongings|possessions
  `,
  idioms: `
    not|never|no|nor|wasnt|isnt ~1 @suicide|@selfHarm, never tried|attempted|considered ~2 @suicide
    wouldnt|wont|would_not|would_never|will_never|id_never|not_going_to ever? kill|hurt|harm|take|end
    dont|didnt|not|never|doesnt @just? want_to|wanna die, career|social|political suicide, suicide squad|mission
    die of|from embarrassment|shame|boredom|laughter|laughing|old_age|cringe, die laughing|happy|old|alone
    @myself laughing|some_slack|off|short|shaving|cooking|a_slice|a_piece|in_the_foot|up|to_sleep
    @myself by accident, accidentally cut|hurt|burn, @myself while|at_the_gym|playing|lifting|running|skiing|chopping
    live in|near|with|at|next|there|close|alone|abroad >!this_world|a_world|this_pain|pain|this_body|myself
    go on a|the|holiday|vacation|that|this|dates|stage, going on a|the|holiday|vacation, wake up early|at|so_early|late
    overdos* on coffee|caffeine|sugar|chocolate, 0*|1*|2*|3*|4*|5*|6*|7*|8*|9*|few kms
  `,
  commonWords: `
    i, i'm, im, i'll, i've, the, and, my, me, to, a, of, is, it, it's, was, that, this, not, don't, dont, didn't
    can't, doesn't, won't, he, she, they, we, you, her, him, them, with, for, at, on, in, am, are, be, been
    have, has, had, will, would, should, do, did, but, so, because, when, what, why, about, always, never
    nobody, everyone, everything, nothing, anything, feel, felt, think, thinks, thought, like, just, really
    work, friend, today, yesterday, up, out, no, one, myself, going, got, said, want, know, good, enough, again
  `,
};
