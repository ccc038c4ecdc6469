import type { Signals } from "@/types/lexicon";

export const signals: Signals = {
  classes: {
    not: "not|dont|didnt|never|wont|wouldnt|cant|cannot|no_longer|doesnt|isnt|shouldnt",
    want: `
      want_to|wanted_to|wanting_to|wanna|wana|wish_to|like_to|need_to|ready_to|deserve_to|rather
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
    pills:
      "pills|tablets|meds|medication|painkillers|paracetamol|tylenol|ibuprofen|aspirin|antidepressants|insulin|xanax",
    suicide:
      "suicide|suicidal*|sucid*|suicd*|suisid*|suisc*|suicde|siucid*|suecid*|sewerslide|sewer_slide",
    selfHarm: "self_harm*|selfharm*|self_injur*|self_mutilat*",
    limb: "arm|arms|wrist|wrists|thigh|thighs|leg|legs|skin|stomach",
    ledge:
      "bridge|roof|rooftop|cliff|ledge|platform|tracks|balcony|overpass|edge",
    leap: "jump|jumping|step_off|stepping_off|let_go|letting_go|how_easy|not_stopping",
    anyone:
      "everyone|everybody|they|people|family|kids|children|wife|husband|parents|world|him|her|them",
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
    @want @just? disappear|dissapear|disapear|dissappear|vanish forever|for_good|permanently, @want @just? disappear|vanish $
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
    // Being a burden, and not being missed.
    im|am|being|feel_like|become|always ~2 a burden|drain, dead weight, im|am|like ~2 waste of oxygen|air|space|life|skin, worth more dead
    easier|better|happier ~3 with me gone|dead, if i ~1 died|disappeared|vanished|was_dead|were_dead|wasnt_alive|stopped_existing
    @anyone ~3 better|happier|easier|free|relieved ~2 without me, world|earth ~3 without_me|me_in_it, my own? funeral, @not|nobody|no_one ~3 mourn me
    @anyone would|wouldnt|wont not? even? miss me $, nobody|no_one ~2 have to deal|put_up|worry with|about me, after|once|when im|i_am gone|dead
    // Not waking up, and no future.
    hop*|wish*|pray* ~5 @not|never|will_not wake up, die|dying|takes_me|take_me in my sleep, god|lord would? @just? take|takes me $
    disappointed|sad|angry|upset|sorry|gutted|hate ~2 woke_up|wake_up|waking_up|survived|still_alive $, disappointed|gutted to wake up
    asleep|sleep ~4 forever|for_good|permanently, never|not wake up again, wish* i hadnt|had_not|never survived|woken|woke
    @not ~3 be|being alive|around|here ~2 next_year|much_longer|by_then|for_long, @not ~2 make it to|past ~2 birthday
    should have died, @not deserve ~2 alive|breathe, only thing|reason ~3 me|im|i_am still? alive|here, @not care if|whether i live|die|wake_up
    life isnt|is_not|aint|doesnt_seem|doesnt_feel worth >!@myself, point of|in @just? @living, why am i still|even alive, hate being alive
    death|dying ~2 peaceful|relief|comforting|appealing, pictur*|imagin*|planning my own? death, one way out $, one way out of this
    @want @just? join|be_with ~3 in_heaven|other_side|in_death, check|checking out permanently|for_good|of_life, top|topping @myself, @want not be alive
    // Putting things in order.
    giving|gave|given|give ~2 my things|stuff|belongings|possessions away, giving away all? my|everything stuff|i_own, wont be needing it|them|anything
    affairs in order, said|saying|say my goodbyes, letters|notes ~4 afterwards|after_i_go|to_find, my last|final entry|night_alive
    time|when you|anyone|someone read|reads|find|finds this, picked|chosen|chose|set a|the date|day ~3 calm|peace|do_it|end|die, everything i need to do|end it
    // Means and plans.
    saving|saved|stockpil*|hoarding|hiding|stashing|collecting|staring_at ~3 @pills, how many|much ~1 @pills ~3 take|kill|enough, lethal|fatal dose, painless way*
    bought|got|have|tied a|the? rope ~4 hid|hidden|ready|beam|neck, gun ~3 my lap|head|mouth|temple, @ledge ~8 @leap, swerv* ~1 into|off ~1 traffic|oncoming|bridge|road
    @vehicle ~4 i wouldnt|would_not move, walk|walking|swim into the sea|ocean|river|lake and never|not, survived an|my attempt, my last|first suicide attempt
    @not trust @myself ~2 alone|tonight|near|around, @not safe with|from|by @myself, @want ~1 od, end it tonite|tonight
    @not plan on being here|around|alive, cant|cannot do life, no future ~5 want out, wrote|written my note, hoping its the last time $
    // Self-harm.
    relaps* ~2 sh|cutting, clean from|of sh|cutting|burning, urge|urges to sh|burn|hurt, sh urges|scars|again|relapse*, @want @just? cut|sh $, @want @just? cut again
    burn*|scratch*|cut|cutting|carv*|slic*|pick* ~1 my @limb ~4 on_purpose|bled|bleed*|lighter|razor|blade|cigarette|again|to_feel
    keep|hide|hid|hidden|using|used a|the|my blade|blades|razor|razors ~2 in_case|in_my_phone|under|on_my|again, punish* @myself with pain, bang* my head ~4 until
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
    wake up the|my baby|kids|neighbors, hang @myself out, living so_far|far|here_in|together, mind if i disappeared for, disappeared|vanished for|from_the_party|from_the_meeting
    when|after|once im|i_am gone for|on|at|next, sleep ~2 took|takes|taking forever, asleep took|takes forever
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
