import { anyOf, everywhere, plain } from './patterns.js';

const SHE_MAY = anyOf(`
  hungr(?:y|ier), peckish, ready, free, busy, tired, home, up, in the mood, in a hurry, short (?:of|on) time, like, love,
  fancy, want, wish, prefer, please, choose, enjoy, wake, sleep, rest, fast, fasting, eat, eaten, go, get (?:in|home|a moment),
  have (?:a moment|a minute|time), need (?:a \\w+|it|to|more|something)`);
const SHE_HAS = anyOf(`
  day, morning, afternoon, evening, night, week, time, pace, speed, way, rhythm, window, fast, meal, breakfast, lunch, dinner,
  snack, food, plan, plate, bowl, fork, spoon, bag, sleeve, desk, screen, kitchen, table, mat, favourite, choice, call,
  head, mind, mood, spirit, thought, energy, breath, eye, shoulder, neck, back, taste bud, appetite (?:return|come|is back)`);
const VERB =
  "(?:'re|'d|'ve|'ll| are| feel| get| would| have)?(?: feeling| still| just| a (?:bit|little))*";

/** The ways in which a tip may speak of her, say no or ask: each leaves the choice with her. */
const KIND_TURNS = everywhere(`
  you${VERB} ${SHE_MAY.source}(?: again)?, your (?:own |next |low |eating |working )?${SHE_HAS.source}, (?:when|whenever) you are,
  (?:keep|get)s? you (?:going|satisfied|company), (?:see|carry|tide|power)s? you (?:through|over), (?:set|warm|wake|pick|perk)s? you up,
  (?:help|ease|send|welcome)s? you (?:to )?(?:unwind|relax|settle|sleep|wake|wind down|switch off|drift off|into|home), stretch your legs,
  (?<!good |enough |plenty )for you(?:rself)?, (?:kind to|gentle with|easy on|good to|to|give|help|enjoy|treat|make) yourself,
  you've (?:already )?moved(?: already)?, you(?: have|'ve got|'ve) (?:plenty|lots|room)(?= left| of room| for| to spare),
  (?:no|without(?: any| the)?) (?:need to )?(?:rush|hurry|fuss|bother|pressure|stress|worr(?:y|ie)|cook(?:ing)?|kit|effort), (?<=(?:ready|table|together|made|done) )in no time,
  (?:don't|do not) (?:worry|rush|hurry), nothing (?:fancy|fiddly|strenuous), only (?:if (?=it|you)|takes|one (?:pan|pot)|\\d+ minute|a few minute),
  hunger matters more than, stop (?=whenever|any ?time), as \\w+ as (?=you like|you fancy|feels)\\w+`);
const OFFER =
  /(?:^|[.!] )(?:still |feeling |a bit )?(?:hungry|peckish|fancy [\w ]+)(?: now| tonight| later)?\?(?= \w)/g;

/** A veiled remark can be put in endless words, but it has to point, compare, limit or keep score. */
const POINTED = {
  atSomeone: anyOf(
    `you, your, yourself, he, she, him, her, (?:some|every|any|no) ?(?:one|body), people, others, themselves`,
  ),
  comparing: anyOf(
    'than, better, worse, as \\w+ as, usual\\w*, even, actually, finally, at last, anyway, difference',
  ),
  limiting: anyOf(
    `no, not, \\w+n't, cannot, never, nothing, none, only, without, stop\\w*, skip\\w*, (?:one|last) meal, go away, keep going`,
  ),
  keepingScore: anyOf(
    `again, already, another, yesterday, so far, proud, pride, thank, notice, show, count, (?:fresh|new) start(?! to| for)`,
  ),
  questioning: /\?/,
};

/** The kinds of pointed remark that a tip makes once its kind turns of phrase are set aside. */
export function remarksIn(tip) {
  const rest = plain(tip).replace(OFFER, '.').replace(KIND_TURNS, '.');
  return Object.keys(POINTED).filter((kind) => POINTED[kind].test(rest));
}
