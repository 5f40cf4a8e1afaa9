import { termSet } from '../words.js';

/**
 * The words round the food in a spoken sentence. They are passed over, and never mended into a
 * food that they resemble, as "break" does "bread".
 */
export const CHATTER = termSet(`
  i im ive id ill me my mine myself we weve us our you your he she her his him they them their it
  its this that these those there here someone somebody everyone anyone something anything nothing
  everything thing stuff who which what when where while why how because cause since though although
  if as at to for by into onto off out up down over under about around through thru after before
  during between along alongside inside outside near until till per than too also again already
  still even ever never always usually usual normal normally just only really very quite pretty
  rather fairly kind kinda sort sorta lot load plenty much many more most less least enough
  some any all both each every other same own such like approx approximately roughly maybe perhaps
  probably possibly almost nearly exactly basically literally actually honestly definitely totally
  mostly mainly finally quickly ish say guess think thought reckon believe suppose remember know
  sure mean forgot forget total altogether together worth weight weighed weighing size sized amount
  am pm is are was were be been being wasnt werent isnt do does did done doing dont couldnt cant
  wont wouldnt could would should will might must may have has had having eat ate eaten eating
  drink drank drunk drinking sipped sipping get got getting grab grabbed pick picked buy bought
  ordered ordering make making cook cooking prepared prep prepped whipped threw put add added adding
  log logged track record please thank thanks use used using take took taken taking bring brought
  give gave given go goes going went gone come came stop stopped try tried trying want wanted need
  needed feel felt feeling fancied craving craved finish finished start started end ended keep kept
  share shared sharing split treat treated snacked snacking munched nibbled demolished polished
  devoured enjoyed managed decided found left rest met meet meeting watch watched watching walk
  walked walking run ran running drive drove driving work worked working study studying woke sat
  served topped top topping spread dipped poured sprinkled drizzled stirred tossed filled covered
  blended packed cut skip let lets see look hang wait sorry oh ah um umm uh er erm hmm ok okay yeah
  yes yep well right anyway lol haha omg oops yum yummy ugh hey hi hello now today tonight
  yesterday tomorrow morning afternoon arvo evening night midnight noon midday day week weekend
  time late later early earlier first second last next once twice afterwards pre post mid ago
  monday tuesday wednesday thursday friday saturday sunday breakfast brekkie brekky brunch lunch
  lunchtime dinner supper dessert snack meal food starter appetizer main course dish deal recipe
  home house office desk room break kitchen fridge freezer oven pan microwave fryer air grill canteen
  cafeteria cafe pub place spot shop store supermarket market truck stall buffet gym workout yoga
  pilates class lecture school uni college campus library shift car bus train plane flight airport
  hotel station road way park beach picnic cookout party wedding birthday holiday game match movie
  film cinema theater tv netflix couch sofa bed happy hour team club town city corner street local
  mum mom mother dad father parent grandma granny nan nana grandpa sister brother aunt family kid
  son daughter husband wife partner boyfriend girlfriend friend mate flatmate roommate housemate
  colleague coworker boss neighbour neighbor girl guy people babysitting good great nice lovely
  delicious amazing best bad awful decent proper healthy quick easy lazy busy tired sick hungry
  starving peckish full new old favourite favorite cheap fancy free single standard long else shell pod board palm hand fist carb macro dirty straight opening farmers garden chippy gallery museum theatre dance
  club outdoors upstairs downstairs counter table plateful version variety brand flavour combo
  platter leftovers remainder whatever anyways unfortunately apparently obviously simply barely
  hardly slightly lightly finely thinly thickly heavily far skin bone peel stack mouthful junior ballpark stadium
  chat talk call phone laptop show episode telly binge book reading exam test deadline interview
  appointment doctor dentist hospital church concert festival trip travel travelling commute
  shopping mall spin swim hike bike ride jog training session exercise sleep nap wake sitting
  standing waiting rushing rush hurry stress stressed bored sad hungover period cramp headache
  energy fast fasting window month year minute moment end middle rest part sample taste tasted
  tasting flavor super mega naughty guilty cheeky sneaky random weird fine love loved hate keen
  caved resist offered handed baking stole swiped popped downed chugged scoffed wolfed washed
  individual wrapped practice shook somehow removed fair pantry raided lifting dipping snuck sneaked slathered dunked smothered heated warmed
  potluck salon scratch sale barista
  vending machine bodega diner bistro delivery delivered uber grand gran uncle cousin dog cat
  innocent chipotle itsu leon wagamama sweetgreen nero
  starbucks costa pret greggs mcdonalds maccas kfc subway dominos nandos wendys dunkin panera
  tesco sainsburys aldi lidl waitrose coles woolies costco trader joes heinz kelloggs quaker alpro
  campbells progresso kraft hellmanns jif skippy barilla tyson kirkland dannon danone siggis oikos
  silk sabra pepperidge farm nabisco pillsbury mcvities arnotts warburtons hovis lurpak asda morrisons
  walmart target ihop dennys popeyes arbys
`);

/** Words that take the next food off the plate. */
export const NEGATIONS = termSet(
  'no not without skipped skipping hold minus sans except didnt instead',
);

/** Words that end a clause as a comma does. */
export const TURNS = termSet('so but then plus followed');

/** Places to eat whose names would otherwise be read as food or as an amount. */
export const PLACES = new RegExp(
  `\\b(?:${`burger king, taco bell, pizza hut, pizza express, olive garden, chick.?fil.?a(?! sauce), five guys,
    dunkin.? donuts, cheesecake factory, panera bread, shake shack, red lobster, panda express,
    dairy queen, whole foods, waffle house, 7.?eleven, smoothie king, jamba juice, boost juice,
    buffalo wild wings, in.n.out, hungry jack.?s, tim hortons, morning tea, for tea, for pudding, chippy tea, fry.?up, sunday roast,
    super bowl, at the [a-z]+ bar, (?:our|first) date`
    .split(/,\s+/)
    .join('|')})\\b`,
  'gi',
);
