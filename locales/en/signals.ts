import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    not: "not|dont|didnt|never|wont|wouldnt|cant|cannot|no_longer|doesnt|isnt|shouldnt",
    want: `
      want_to|wanted_to|wanting_to|wanna|wish_to|like_to|need_to|ready_to|deserve_to|rather
      urge_to|urges_to|wish_i_could|going_to|gonna|plan_to|planning_to|tempted_to|decided_to
    `,
    just: "just|really|fucking|actually|honestly|simply|even|only|finally|already|sometimes",
    living: `
      live|living|be_alive|being_alive|exist|existing|go_on|going_on|carry_on|carrying_on
      keep_going|be_here|being_here|be_around|stay_alive|staying_alive
    `,
    gone: `
      dead|gone|die|died|disappeared|vanished|didnt_exist|did_not_exist|didnt_wake_up|never_woke_up
      not|wasnt|werent|no_longer here|around|alive
    `,
    myself: "myself|my_self|meself",
    injure:
      "cut|cutting|hurt|hurting|burn|burning|burned|burnt|hit|hitting|punch|punching|scratching",
    pills: "pills|tablets|meds|medication|painkillers",
    suicide: "suicide|suicidal*|sucid*|suicd*|suisid*|sewerslide|sewer_slide",
    selfHarm: "self_harm*|selfharm*|self_injur*|self_mutilat*",
    vehicle: "bus|truck|car|train|lorry",
  },
  crisisPhrases: `
    // Said outright.
    @suicide, @selfHarm, kms|unalive*|overdos*|noose
    kill*|hang|hanging|hanged|shoot|shooting|drown|drowning|poison*|stab*|suffocat*|off|end|ending @myself
    // One slip of the thumb or of the recognizer away from "kill".
    @want kil|kll|kiil|kikl|lill|jill|kull|lull|till|k1ll @myself
    @injure|harm|harming|harmed|starve|starving @myself, make @myself bleed
    cut|cutting|slit|slitting|slash* my wrist*|arms|thigh*|throat, i cut again, urge|urges to cut
    started|start|been|am|im|to|stop cutting $, started|start|been|am|im cutting again
    end|ending|ended|take|taking|took my own? life, end|ending it all, about|of ending it|things|everything
    @want @just? end it|everything|things, want it_all|everything to end|stop|be_over
    @want|should|let_me|hope_i|wish_i_would|hope_to @just? @just? die|be_dead, feel like dying
    why wont|cant|dont|didnt i @just? @just? die, i @just? want death|out_of_this_life|out_of_life
    jump|jumping|throw_@myself|throwing_@myself|step|stepping|walk|walking off|from|in_front_of|under a|the|my? bridge|building|roof|cliff|balcony|@vehicle
    about|of jumping $, drive|driving|crash|crashing my_car? off|into a|the? bridge|cliff|oncoming|wall|tree
    take|taking|took|swallow* all|a_bottle|the_whole|too_many|a_handful ~ @pills
    saving|stockpil*|hoarding|counted|counting up|out? my|the? @pills, @pills are? ready
    @not ~ keep @myself safe, danger to @myself
    // Wishing not to be alive.
    wish* i was|were @just? dead|gone, wish* i|id|ive was|were|had? never been? born
    wish* i wasnt|werent|didnt|hadnt|was_not|did_not|had_not been? alive|here|born|exist|around
    better off dead|without_me, better off not ~2 world|alive|here|living|existing, should never have been born
    better|easier|happier|relieved ~4 if|when|once i|im was|were|am|just? @gone
    better|happier|easier without me, dying|death|being_dead would_be|is|seems|sounds easier|better|a_relief|peaceful
    @not @just? want_to|wanna|wish_to @living|wake_up, @not deserve to live|be_alive|exist, shouldnt|should_not be_alive|exist
    if|whether i @just? want to live|be_alive, life is? @not worth it|living, lost the|my will to live
    sleep and? never|not wake|waking, hope|wish i @not|would_not|would_never|could_never wake up, sleep forever
    @want @just? disappear|vanish forever|for_good|permanently, @want @just? disappear|vanish $
    @want stop|not|cease_to @living|breathing, pain to stop|end forever|for_good|permanently
    no|any|the|a reason|point|will|purpose to|in|of|for? @living, nothing left? to live for, worth me? living|being_alive
    tired|sick of living|life|being_alive|existing, done with life|living, give|giving|given|gave up on life|living
    cant|cannot go on $, cant|cannot go_on|live anymore|any_longer|like_this|living, cant|cannot keep living
    @not|would|will|who ~2 miss_me|care|cares|notice|mind|matter if|when|whether i|im was|were|am|live_or? @gone
    nobody|no_one|noone would|will even? miss me, wont be here|around|alive|a_burden for? much_longer|anymore|long
    think|thinking|thought|thoughts|fantas*|dream* about|of death|dying|being_dead|my_death|not_being_here|not_existing
    day i die ~4 happy|peace|free, wish*|hope|hoping for an? accident, only way out, death ~ only way|answer|option|escape
    wish*|hope|hoping|mind ~ @vehicle would? hit|hits|run|runs|ran me, wish*|hope|hoping|@want ~ hit|run_over by a @vehicle
    wrote|writing|written|write ~2 goodbye letter*|note*, my|a last|final goodbye*, giving away my things|belongings|possessions
  `,
  idioms: `
    // Denials. They are narrow, so that "not okay, suicidal" still shows the banner.
    not|never|no|nor|wasnt|isnt|or been|feeling|felt|actively|currently|really? @suicide|@selfHarm
    never tried|attempted|considered|contemplated or? tried|attempted|considered|contemplated? @suicide
    wouldnt|wont|would_not|would_never|will_never|id_never|not_going_to ever? kill|hurt|harm|take|end
    dont|didnt|not|never|doesnt @just? want_to|wanna|going_to|ready_to die
    // Figures of speech and everyday mishaps.
    career|social|political suicide, suicide squad|mission, take my life back|seriously
    die|dying of|from embarrassment|shame|boredom|laughter|laughing|old_age|cringe|hunger|thirst, die laughing|old
    going_to|gonna die >!tonight|today|by_my, end|ending it|things with him|her|them|my
    @myself laughing|some_slack|in_the_foot|in_work, cut|cutting @myself off|short|shaving|cooking|a_slice|a_piece
    @injure @myself by_accident|accidentally|at_the_gym|playing|lifting|running|skiing|chopping|making, accidentally @injure
    @injure @myself on|while the|a? stove|oven|pan|iron|cooking|shaving|paper, starving @myself until lunch|dinner
    live|living in|near|with|at|next|there|close|alone|abroad >!this_world|a_world|this_pain|pain|this_body|myself|this_anymore|all
    go|going on a|the|holiday|vacation|that|dates|stage, wake up early|at|so_early|late, be here|around at|him|her|them|people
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
