// The words round the food in a sentence.
import { termSet } from '../words.js';

/** Passed over unless they are part of a food's name. Places and lesser brands are among them. */
export const CHATTER = termSet(`
  i im ive id ill me my mine myself we weve us our you your he she her his him they them their it
  its this that these those there here someone somebody everyone anyone something anything nothing
  everything thing stuff who which what when where while why how because cause since though although
  if as at to for by into onto off out up down over under about around through thru after before
  during between along inside outside near until till per than too also again already still even
  ever never always usually usual normal normally just only really very quite pretty rather fairly
  kind kinda sort sorta lot load plenty much many more most less least enough some any all both each
  every other same own such like approx approximately roughly maybe perhaps probably possibly almost
  nearly exactly basically literally actually honestly definitely totally mostly mainly finally
  quickly ish say guess think thought reckon believe suppose remember know sure mean forgot forget
  total altogether together worth weight weighed weighing size sized amount am pm is are was were be
  been being wasnt werent isnt do does did done doing dont couldnt cant wont wouldnt could would
  should will might must may have has had having eat ate eaten eating drank drunk drinking sipped
  sipping get got getting grab grabbed pick picked buy bought ordered ordering make making cook
  cooking prepared prep prepped whipped threw put add added adding log logged track record please
  thank thanks use used using take took taken taking bring brought give gave given go goes going
  went gone come came stop stopped try tried trying want wanted need needed feel felt feeling
  fancied craving craved finish finished start started end ended keep kept share shared sharing
  split treat treated snacked snacking munched nibbled demolished polished devoured enjoyed managed
  decided found left rest met meet meeting watch watched watching walk walked walking run ran
  running drive drove driving work worked working study studying woke sat served topped top topping
  spread dipped poured sprinkled drizzled stirred tossed filled covered blended packed cut skip let
  lets see look hang wait sorry oh ah um umm uh er erm hmm ok okay yeah yes yep well right anyway
  lol haha omg oops yum yummy ugh hey hi hello now today tonight yesterday tomorrow morning
  afternoon arvo evening night midnight noon midday day week weekend time late later early earlier
  first second last next once twice afterwards pre post mid ago monday tuesday wednesday thursday
  friday saturday sunday breakfast brekkie brekky brunch lunch lunchtime dinner supper dessert snack
  meal food starter appetizer main course dish deal recipe home house office desk room break kitchen
  fridge freezer oven pan microwave fryer air grill canteen cafeteria cafe pub place spot shop store
  supermarket market truck stall buffet gym workout yoga pilates class lecture school uni college
  campus library shift car bus train plane flight airport hotel station road way park beach picnic
  cookout party wedding birthday holiday game match movie film cinema theater tv netflix couch sofa
  bed happy hour team town city corner street local mum mom mother dad father parent grandma granny
  nan nana grandpa sister brother aunt family kid son daughter husband wife partner boyfriend
  girlfriend friend mate flatmate roommate housemate colleague coworker boss neighbour neighbor girl
  guy people babysitting good great nice lovely delicious amazing best bad awful decent proper
  healthy quick easy lazy busy tired sick hungry starving peckish full new old favourite favorite
  cheap fancy free single standard long else shell pod board palm hand fist carb macro dirty
  straight opening farmers garden chippy gallery museum theatre dance outdoors upstairs downstairs
  counter table version variety brand flavour combo leftovers remainder whatever anyways
  unfortunately apparently obviously simply barely hardly slightly lightly finely thinly thickly
  heavily far skin bone peel ballpark stadium chat talk call phone laptop show episode telly binge
  book reading exam test deadline interview appointment doctor dentist hospital church concert
  festival trip travel travelling commute shopping mall spin swim hike bike ride jog training
  session exercise sleep nap wake sitting standing waiting rushing rush hurry stress stressed bored
  sad hungover period cramp headache energy fast fasting window month year minute moment middle part
  sample taste tasted tasting flavor super mega naughty guilty cheeky sneaky random weird fine love
  loved hate keen caved resist offered handed baking stole swiped popped downed chugged scoffed
  wolfed washed individual wrapped practice shook somehow removed fair pantry raided lifting dipping
  snuck sneaked slathered dunked smothered heated warmed potluck salon scratch sale barista vending
  machine bodega diner bistro delivery delivered uber grand gran uncle cousin dog cat drink club
  weighs totaling totalling totaled amounting enjoy enjoying savored savoured savor savour savoring
  indulged indulge indulging consumed consume consisted consists include included chose opted quench
  thirst delightful delectable tasty hearty refreshing satisfying comforting nutritious nourishing
  flavorful gorgeous glorious beautiful wonderful perfect perfectly rich fragrant aromatic velvety
  succulent luscious decadent zesty piping humble modest entirely heart soul bear moms wash round
  rounded complete finishing bf bfs roomie bestie hubby bday sis bro bhai didi papa mummy amma maa
  oppa unni auntie ahma hawker izakaya kopitiam shiok lah leh sia dabao tapao yaar oishii daebak
  fairlife masti servo convenience gao picky bottomless konbini dhaba tiffin swiggy zomato deliveroo
  doordash seamless bondi soho ns nfs type style percent source ready heat method purchased ki ka ke
  wala thoda tbh idk prob probs def bc cuz rn btw etc approximate estimated yummiest halloween
  christmas xmas easter diwali thanksgiving innocent quaker hellmanns jif skippy silk sabra farm
  warburtons hovis lurpak target graze amul hong kong kerala tokyo seoul london nyc harajuku remedy
  richmond tilda katzs bakers mtr ctr manner louisa bakehouse gindaco polar iceland rachels dolmio
  kallo nairns dorset bega helgas praise bulla gardenia marigold yeos pokka aashirvaad saffola
  depachika cny raya ramadan iftar sehri navratri vrat prasad puja temple onam mamak maxwell tekka
  warung gerai pasar malam koufu kedai darshini udupi mess pg ajji nani dadi aai ayi eomma obaachan
  tapri thela tawa veranda verandah smoko rsl bowlo maccy harris gs cu sams watsons guardian cheers
  compose hollys tullys veloce pronto cotti oldtown bluestone gregorys alfred verve watchhouse
  ottolenghi mamouns saravana bhavan adigas vidyarthi rameshwaram brahmins empire sagar kailash
  parbat bessies lolas magnolia allens playmade desi signature premium juewei je jer liao kreation
  shapers value kajang upvas laws halmeoni balcony animal damn whoops tmrw sedap tapau caff posh
  gujju nyonya borough vanessas hummingbird finest essentials organics wholegrains oclock nonna
  yiayia abuela shaxian xinjiang hunan yunnan guilin beijing tainan osaka hokkaido kyoto busan jeju jeonju
  wali reception conference
`);

/** Chatter that leads up to a food, so that the word after it may be one. */
export const BEFORE_A_FOOD = termSet(`
  had have having ate eat eating drank got grabbed bought ordered enjoyed made some just also
  breakfast lunch dinner snack dessert
`);

/** A food with none of these beside it, and no amount, may be one that she only speaks of. */
export const OF_EATING = new Set([
  ...BEFORE_A_FOOD,
  ...termSet(`
    brunch brekkie supper meal eaten drinking sipped sipping get getting grab picked cooking making
    treated snacking snacked munched nibbled demolished polished devoured enjoying finished shared
    split topped served added savoured savored indulged chose opted settled tucked scoffed wolfed
    downed slurped feasted dined tried leftover leftovers consisted packed threw tossed whipped
    counted managed rewarded celebrated inhaled took taken heated reheated warmed microwaved fixed
    reached found stole nicked sneaked snuck poured accepted handed gave brought fed usual
  `),
]);

/** After one of these, a word with a capital is a person or a place. */
export const BEFORE_A_PERSON = termSet(`
  from at by to that while friend mate colleague coworker flatmate roommate boss neighbour neighbor
  aunt auntie uncle cousin sister brother grandma dog cat
`);

export const FIRST_NAMES = termSet(
  'olive sherry patty benedict candy graham clementine madeleine reuben frank charlotte stella',
);

/** These say that one food came on top of another, so both were eaten. */
export const OF_ADDING = termSet('then also later plus too afterwards');

/** Names of foods that are as often adjectives or verbs: "a frosty glass". */
export const ALSO_TALK = termSet(`
  frosty solo hazy bitter bubbly tinny stout sole cutting lay pop ripple cordial crackling magic
  crumble revel preserve stock ensure porter cab
`);

/** Words that take the next food off the plate. */
export const NEGATIONS = termSet(
  'no not less without skipped skipping hold minus except excluding didnt instead',
);

export const MEAL_TYPE_BY_TERM = new Map(
  Object.entries({
    breakfast: 'breakfast brekkie brekky',
    lunch: 'lunch lunchtime brunch',
    dinner: 'dinner supper',
    snack: 'snack snacked',
  }).flatMap(([type, words]) => [...termSet(words)].map((term) => [term, type])),
);

const IDIOMS = `
  (?:cheap|easy|cool|keen|sweet|flat|nice|nutty|red) as (?:an? )?[a-z]+, in a (?:pickle|jam|nutshell),
  (?:going|feeling|went|me) (?:nuts|bananas|cold turkey), to toast, to (?:beef|butter|spice|pepper) up,
  the (?:cherry|icing) on (?:top|the cake), (?:is|are|not) my (?:bread and butter|jam), not my cup of tea,
  traffic jam, apple watch, couch potato, pear.shaped, full of beans, since sliced bread, crunch time,
  (?:bigger|other) fish to fry, (?:that|it)'?s a wrap, (?:i'?m|am|was|been) on a roll, tough (?:nut|cookie),
  spil[a-z]+ the (?:beans|tea), mint condition, an? (?:real|hidden|absolute|total) (?:gem|lifesaver|dream|delight), apple of my eye, egg(?:ed|ing) me on,
  br(?:ing(?:ing)?|ought) home the bacon, cream of the crop, sav[a-z]+ my bacon, (?:pinch|grain) of salt(?<=(?:take|took|taking) [^.]{0,40}),
  (?<!(?:breakfast|lunch|dinner|dessert|pudding|snack|treat|had|ate|tea|there) (?:today )?)(?:was|is|were|be|been)(?:n'?t| not| no)? (?:a |an )?(?:total |real |absolute )?piece of cake,
  (?<=(?:not|n't|never|hardly) (?:really |exactly |quite |been )?)[a-z']+ cup of tea, (?:a|an absolute|a real) (?:peach|lemon|cracker|pickle) of an?,
  in a (?:bit of a|real|right) (?:pickle|jam|stew), my bread and butter(?= [a-z]+ is), so much on my plate,
  (?:a lot|too much|enough) on my plate, walking on eggshells, egg on my face, (?:good|bad) (?:egg|apple)(?=\\W*(?:$|so|but|and i)),
  eggs in one basket, spil[a-z]+ milk, smart cookie, the cookie crumbles, big cheese(?= [ai][a-z] ), cheesed off,
  (?:fish|duck) out of water, like hot ?cakes, pie in the sky, (?:ate|eat|eating) humble pie, sour grapes, gravy train,
  (?:two )?peas in a pod, packed (?:in )?like sardines, (?:driving|drove|drives) me (?:nuts|bananas|crackers),
  (?:was|is|been|gone) (?:totally |absolutely |completely )(?:nuts|bananas), (?:work|today|day|week) (?:was|is|has been) (?:nuts|bananas),
  (?:paid|pays|for) peanuts, easy peasy(?: lemon squeezy)?, life gives you lemons, butter(?:ed|ing)? (?:me|him|her) up,
  (?:legs|arms|knees) (?:were |are |felt )?(?:like |turned to |to )jelly, jelly legs, (?:looked|looking) like an? [a-z]+,
  (?:the )?size of (?:an?|my|two) (?:[a-z]+ ball|deck of cards|[a-z]+), (?:cherry|plum|apple|peach) (?:blossoms?|trees?),
  food for thought, blur (?:like|as) (?:a )?sotong, k[ae]bab mein haddi, dal mein kuch kala, balik kampung,
  iron rice bowl, strawberry generation, (?:pasta|cereal|soup) (?=bowl'?s? (?:worth )?of),
  salad days, wine tasting, red herring, chalk and cheese, apples and oranges(?= (?:really|but|so)), small potatoes(?= compared),
  half.baked (?:idea|plan)s?, sugar.?coat(?:ing)? it, (?:blood|low blood) sugar, sugar (?:crash|rush|craving)s?, (?:in|into) hot water(?= with my| at work),
  (?:i'?m|i am|i was|brain is|brain was) (?:toast|fried|mush), (?:have|had|got) beef with (?:my|her|him), cut the mustard, the sake of, a trifle(?= [a-z]+(?:ed|y|ish)\\b), pay ?day(?! bar)
`;

/** Phrases that look like a food or an amount and are neither. */
export const NOT_FOOD = new RegExp(
  [
    // Prices, and the numbers on a menu.
    /[$£€₹¥] ?\d[\d.,]*|\b\d[\d.]* ?(?:quid|bucks|dollars|rs|rupees|yen|yuan)\b|(?:\bno\.? ?|\bnumber |#)\d+\b(?! ?%)/,
    // Figures of speech, and energy that she spent.
    new RegExp(`\\b(?:${IDIOMS.trim().split(/,\s+/).join('|')})\\b`),
    /\bburn(?:ed|t|ing)? (?:about |around |off )?\d+ ?k?cal[a-z]*/,
    // What she only thought of eating, or what somebody else ate, up to where she says what she had.
    /\b(?:wanted|craved|craving|dying for|dreaming (?:of|about)|could have murdered|fancied|thought about|considered|was tempted by|(?:going|planned|meant) to (?:have|get|eat)|(?:nearly|almost) (?:had|got)) [^.,]{1,40}?(?=,? but (?:I )?(?:had|got|ate|went|chose|ended up|settled|opted|stuck))/,
    /\b(?:he|she|they|(?<!(?:and|with) (?:my )?)(?:friend|boyfriend|bf|husband|partner|sister|brother|mum|mom|dad|flatmate|roommate)) (?:had|ate|got|ordered) (?![^.]*(?:\b(?:made|baked|left|cooked|brought|me|us|some|bites?|half|of (?:it|them|his|hers))\b))[^.]{1,80}?(?=\bI (?:had|ate|got|just|went|stuck|chose|ordered)\b)/,
    /\b(?:walked (?:straight |right )?past|resisted|said no to|turned down|passed on|ignored|avoided|smell of|rather than|r[au]n out of|sold out of|gave up) [a-z' ]{1,40}?(?=[,.]|$| (?:and (?:had|got|ate|went|just|i)|but|so|i)\b)/,
    /\b(?:everyone(?: else)?|the others|the kids) (?:had|got|ordered|was having|were having|was eating|ate) [a-z' ]{1,40}?(?=,? (?:but|while|and|so) i\b|, i\b)/,
    // The "except" of "nothing in except rice" takes nothing away.
    /\b(?:nothing|no food) [a-z ]{0,20}except\b|\bin it\b/,
    // The same energy again, in kJ.
    /\b[\d,]+ ?kj\b(?= ?[/(=] ?\d+ ?k?cal)|(?<=cal[a-z]* ?[/(=] ?)[\d,]+ ?kj\b/,
    // Numbers in the names of products, shops and fasting plans.
    /\b[12]\d ?g (?=protein (?:bar|yog|pudding|pot|drink|pouch|milk))|(?<=yakult )1000\b/,
    /\b(?:a2(?= [a-z ]{0,12}milk)|gs ?25|fuel ?10k|\d+k steps|(?:1[2-9]|2[0-3]):[1-9])\b/,
    // Figures from a pack that we do not keep, and what a food is free from.
    /(?<=cal[a-z]*,? (?:and )?)[\d.]+ ?g (?:of )?(?:sugars?|fibre|fiber|salt)\b/,
    /\b(?:egg|nut|peanut|soy|wheat|grain|oil|butter|sesame|cheese)[ -]free\b(?! range)/,
    // "900ish", the shop "711" and mince that is "93/7".
    /(?<=\d)-?ish\b|\b711\b(?! ?(?:g|ml|k?cal|kj))|\b(?:[789]\d\/[12]\d|9\d\/[3-7])\b/,
    // Dates, sizes in inches and shorthand for macros.
    /\b\d+(?:st|nd|rd|th)\b(?<!\/\d+[a-z]+)/,
    /\b(?:day|week|table|floor) \d+(?= ?[:,.-](?!\d)|$)|\b\d{1,2}\/\d{1,2}\/\d{2,4}\b|\b(?:[5-9]|[12]\d|3[01])\/[1-4]\b|\bon \d\d?\/\d\d?$/,
    /\b(?:6|9|10|20) (?:pc |piece )?(?=(?:chicken )?(?:mc)?nuggets? meal)/,
    /\b(?:[7-9]|1[013-8])[ -]?inch\b|\b\d+p \d+c \d+f\b/,
    // The number of "a 4 cheese pizza" counts nothing, where that of "4 cheese sticks" does.
    /\b(?:[3-9]|three)[ -](?=(?:cheese|seed|meat|berry|colou?r|layer) (?!with|slice|stick|cube)[a-z]{3,}[^s\W]\b)/,
    // "Not specified", in a name pasted from a table or another app.
    /,? \bNS as to (?:[a-z]+ ?){1,4}(?=[,.]|$)/,
    // A list's numbers and bullets.
    /^ ?(?:\d{1,2}[.)](?!\d)|[-*•](?= ))|(?<= )\d{1,2}\)(?<!\([^)]{0,60}\))/,
    // Times, and counts of what is no food.
    /\b[a-z]{3,6} o'?clock\b/,
    /\b(?:at|by|around(?= \w+ (?:an?|i) )|before|after(?! eight)|until|till|since|past|gone) (?:about |around |half )?(?:\d\d?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)(?:ish| thirty)?(?=[,.](?!\d)|$| (?:i|an?|we|was|and|so|for|in|this|that|with|when|but|at|to|on)\b)/,
    /\b\d{1,2}(?::\d\d|(?:[.:]\d\d)? ?(?:[ap]m|o'?clock))\b|\bat \d{1,2}(?:\.\d\d)?(?= ?(?:$|[,.;:](?!\d)|i\b|and\b))/,
    /\b(?<!(?:shared|split) (?:with|w|between) )(?:\d+|an?|one|two|three|four|five|ten|[a-z]+teen|[a-z]+ty|few|couple of|half an) ?(?:hours?|hrs?|min(?:ute)?s?|days?|weeks?|km?|miles?|steps|times|people|orang|ppl|pax|friends|mates|others|colleagues|coworkers|kids|girls|of us|ways|meetings|episodes|toppings|sides|fillings|flavou?rs|layers|stars)\b(?! noodle)/,
    /\b(?:(?:(?<=(?:salad|caesar|chicken|no [a-z]{3,9}),? )dressing )?on the side|on top|(?:the )?juice of(?= [\w/ ]{0,9}(?:lemon|lime))|for (?:tea|pudding|two)|(?:morning|afternoon|chippy) tea(?=:| ?-| i\b| was))\b/,
    /\b(?:(?:on a|my|our|first|dinner|lunch) date(?! [a-z]{3})|date night|sweet tooth|(?:coffee|tea) break|to wrap (?:it |things )?up|a (?:little )?bit (?=hungry|later|peckish|tired)|a little later)/,
    // Places.
    /\b(?:at|from|in|to|tried) (?:the|a|an|my|our|that) (?:[a-z]+ ){1,3}(?:place|shop|restaurant|truck|stall|stand|joint|house|cart|van|counter|aisle|festival)\b|\b(?:at|from) [a-z]+ (?:shop|stall|cart|truck|van)\b|\b(?:on|in|at|along|down|near|to|through) (?!quality|nature)[a-z]+ (?:lane|street|road|avenue|hill|county|bay|island|wharf|valley)\b|\bat (?:the|a) (?:[a-z]+ )?bar\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gim',
);
