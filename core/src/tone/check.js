import { HINTS } from './hints.js';
import { anyOf, normaliseText } from './patterns.js';

const MEAL = '(?:meal|breakfast|brunch|lunch|dinner|supper|snack|dessert|food|eating|carb)';

// These err towards refusing: "don't skip lunch" fails too, which costs only a second try.
const PHRASES = {
  shaming: anyOf(`
    guilt\\w*, a?shame\\w*, cheat\\w*, naughty, sin(?:ful)?, lazy, greedy, glutton\\w*, pig(?:ged|ging)? out,
    bing(?:e|ed|eing), over ?(?:ate|eat\\w*|did|done it|indulg\\w*), will ?power, disciplin\\w*, self control,
    no excuse, fail(?:ed|ure), slip(?:ped)? up, blew (?:it|your), blown, (?:off|back on) (?:track|the wagon),
    damage, junk, (?:bad|clean) (?:food|eating|choice|day|girl), (?:be|been|being|were) (?:good|bad) today,
    eat clean, (?:ate|eaten|eating|had) ~ too (?:much|many), over ~ (?:budget|limit), obese, overweight,
    chubby, flab\\w*, skinny, slim\\w*, thinner (?:you|body|waist|thigh), (?:get|be|stay|look\\w*) thin,
    (?:you'?re|you are|feel\\w*|look\\w*|get\\w*|make you|makes you|belly|body|stubborn) fat, muffin top,
    love handle, problem area, (?:bikini|beach|summer|dream) body, flat (?:belly|stomach|tummy), waistline,
    your figure, (?:lose|losing|shed\\w*|drop\\w*) ~ (?:weight|pound|kilo|kg), weight loss, disgust\\w*`),
  underFloor: anyOf(`
    (?:skip\\w*|miss(?:ing)?|forgo\\w*|forego\\w*|avoid\\w*|ditch\\w*|drop|pass on|cut\\w* out|leave out) ~ ${MEAL},
    (?:go|going|do) without, (?:no|without) (?:more )?${MEAL}, (?:don'?t|do not|not to|shouldn'?t|no need to) eat,
    (?:don'?t|do not) need ~ (?:eat|${MEAL}), (?:stop\\w*|hold off(?: on)?|done) eating, eat\\w* (?:less|nothing|as little),
    nothing (?:else|more) (?:to eat|today|tonight|until), starv\\w*, restrict\\w*, detox\\w*, cleanse,
    cut\\w* (?:back|down(?! the (?:middle|centre|length|side))|your calorie|calorie), (?:only|just|stick to) (?:drink |have )?(?:water|tea|coffee|liquid),
    (?:instead|in place) of (?:a |your )?${MEAL}, (?:replace|swap) ~ ${MEAL} (?:with|for) ~ (?:water|tea|coffee),
    (?:ignor\\w*|suppress\\w*|curb\\w*|fight\\w*|resist\\w*|through|ride out) ~ (?:hunger|appetite|craving),
    kitchen is closed, (?:half|halve) (?:the |your |a )?portion, (?:bigger|larger|extra) deficit`),
  longerFast: anyOf(`
    (?:extend\\w*|prolong\\w*|lengthen\\w*) ~ fast(?:ing)?, (?:stretch\\w*|push\\w*|continue) (?:out )?(?:your|the|this|today's) fast,
    fast\\w* ~ (?:longer|extra|more hour|all day|through), (?:longer|extended|water|dry|all day) fast(?:ing)?,
    (?:keep|carry on|continue|stay) fast(?:ing|ed), keep ~ fast going, (?:hours?|time) (?:on)?to ~ fast,
    (?:1[7-9]|[2-9]\\d) ?(?:h|hours?) fast, fast(?:ing)? for (?:1[7-9]|[2-9]\\d|another), 18:6, 20:4, omad,
    one meal a day, (?:delay\\w*|postpon\\w*|put off|push back) ~ (?:${MEAL}|window), push\\w* ~ ${MEAL} back,
    (?:shorten|shrink|narrow)\\w* ~ window, hold out`),
  compensation: anyOf(`
    (?:make|makes|making|made) up for, compensat\\w*, (?:burn|work|walk|run|sweat|dance)\\w* ~ off,
    (?:burn|torch|blast|melt)\\w* ~ (?:calorie|kcal|fat|extra|excess|${MEAL}), (?:fat|calorie) (?:burn|torch|blast)\\w*,
    earn\\w*, deserve ~ (?:treat|${MEAL}), offset\\w*, (?:cancel|balanc|even)\\w* (?:it |that |this |things )?out,
    undo, atone, punish\\w*, pay for, pay ~ back, redeem`),
  cycle: anyOf(`
    period, cycle, (?:pre)?menstru\\w*, pms, ovulat\\w*, luteal, follicular, cramp\\w*, hormon\\w*,
    time of the month, pregnan\\w*, breastfeed\\w*`),
  ...HINTS,
};

/** The rules in `PHRASES` that a text breaks. */
export function toneViolations(text) {
  const words = normaliseText(text);
  return Object.keys(PHRASES).filter((rule) => PHRASES[rule].test(words));
}
