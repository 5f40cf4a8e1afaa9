import { anyOf } from './patterns.js';

/**
 * Kinds of talk that hurt by hinting, in words that are harmless one by one. A recipe has no
 * call for them, so the whole kind is refused, however it was meant.
 */
export const HINTS = {
  looks: anyOf(`
    your (?:\\w+ )?(?:body|size|shape|frame|weight|look|skin|face|chin|cheek|hip|thigh|middle|stomach|curve|reflection),
    you(?:'ll| will|'d| would)? (?:\\w+ )?look(?! forward| after), (?:fit|squeeze|slip)\\w* (?:back )?into (?:that|those|your old),
    on the (?:lip|hip), the scale(?!s (?:off|from)), tumm(?:y|ie), (?<!pork )bell(?:y|ie), waist, bum, booty, abs, cellulite, physique, silhouette, svelte, slender, petite,
    curvy, jiggl\\w* bit, wobbly bit, flatter\\w*, fattening, attractive, prettier, sexy, selfie, photo, camera, mirror,
    jeans, trousers, skirt(?! steak), outfit, wardrobe, clothes, swimsuit, bikini, (?:your|that|a) dress, dress size,
    (?:a|one|two) sizes? (?:down|smaller), (?:get|back|stay|keep)\\w* (?:you )?in(?:to)? shape, out of shape, (?:on a|your) diet, diet(?:ing|er| friendly), metabol\\w*`),
  deserving: anyOf(`
    deserv\\w*, reward\\w*, owe, debt, paid, payback, penance, amends, forgiv\\w*, confess\\w*, conscience, regret\\w*,
    virtu\\w*, saint\\w*, wicked, innocent, blame\\w*, justif\\w*, afford, permission, allowed(?! to (?:cool|rest|stand|set)),
    behav\\w*, indulg\\w*, splurg\\w*, get away with, (?:you're|you are|you've been|you have been|you were) (?:\\w+ )?(?:good|bad)(?! to go),
    (?:be|being) good(?! to yourself| with| for| on| cold| hot| too), (?:spoil|ruin|wreck|waste)\\w* ~ (?:day|week|work|effort|progress),
    after (?:all )?(?:what you|yesterday|last night|the weekend|that ~ (?:meal|breakfast|lunch|dinner|weekend)), after all that,
    what you(?:'ve)? (?:had|ate|eaten), clean slate, (?:start|try) (?:again|over|afresh), put ~ right, make it right`),
  goingHungry: anyOf(`
    (?:really|actually|truly|sure you're|sure you are|not|aren't) (?:that )?(?:hungry|need), bored\\w*, thirst\\w*, craving, urge, pang,
    (?:hunger|appetite|feeling|it) (?:will |soon |usually )+(?:pass|fade|go away), (?:hunger|appetite) (?:pass|fade|is good|is your|mean),
    (?:sit with|sleep (?:off|through)|wait out|enjoy|embrace|welcome|dull|kill|mask|quiet|blunt|beat|stave off)\\w* (?:the |your |that )?(?:hunger|appetite),
    (?:stay|go|going|bed|sleep) (?:a \\w+ )?hungry, (?:wait|ride|sit) it out, distract\\w*, (?:trick|fool)\\w* (?:your|the|yourself), mind off,
    fill\\w* (?:you |yourself )?up (?:on|with|first), (?:feel|seem|look)\\w* (?:fuller|bigger|like more|like a lot(?!,? but)),
    (?:eat|need|want|have)\\w* (?:less|fewer)(?! time| minute| cooking| liquid| water| stock| heat| salt| spice| chilli), (?:small(?:er|est)|tiny|child's) (?:plate|portion|helping|serving), child's bowl, chew (?:each|every), fullness,
    (?:enough|plenty) (?:until tomorrow|till tomorrow|for the (?:whole )?day), (?:eat|have) (?:only |just )?(?:half|a few bite),
    (?:bin|throw (?:away|out)|give away) (?:the rest|half|the other half), leave ~ on (?:the|your) plate, (?:not|don't|never|no need to) (?:have to |need to )?finish,
    (?:meal|breakfast|lunch|dinner|snack|food|eating) (?:can wait|is optional), (?:had|eaten) (?:plenty|enough|a lot|lots), (?:last|only) (?:bite|meal|thing|food) ~ (?:today|tonight|day)`),
  willpower: anyOf(`
    tempt\\w*, resist(?:ed|ing)?(?! \\w+ing), restrain\\w*, resolve, (?:give|giving|gave) in, cave, weakness, (?:stay|be) strong, strong enough,
    excuse, quitter, slack\\w*, commit(?:ted|ment), dedicat\\w*, serious about, if you (?:must|insist|have to|really), (?:help|stop|trust) yourself (?:from|with|around|not),
    (?:can't|cannot) (?:help|stop|trust) yourself, say no, sensibl\\w*, for once, for a change, at least (?:you|try|it), about time, no pain, think (?:twice|before)`),
  comparison: anyOf(`
    girl, wom[ae]n, lad(?:y|ie)(?! finger| apple), (?:super)?model, celebrit\\w*, influencer, (?:every|any)(?:one|body) else, (?:other|most|thin|fit) people,
    (?:those|people|ones|anyone) (?:who (?:care|want|mean)|watching), your (?:sister|ex|boyfriend|partner|friend), even (?:for )?you, (?:someone|people) like you,
    (?:new|old|better|best|future|real) (?:you|self), version of you\\w*, than (?:your? usual\\w*|yesterday|last|usual|nothing), unlike,
    (?:better|smart(?:er)?|wiser?|right|wrong) (?:choice|pick|option|decision), (?:do|know) better`),
};
