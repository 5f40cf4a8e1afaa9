// The words round the food in a sentence.
import { termSet } from '../words.js';

/** Passed over unless they are part of a food's name. Places and lesser brands are among them. */
export const CHATTER = termSet(`
  i im ive id ill me my mine myself we weve us our you your he she her his him they them their it
  its this that these those there here someone somebody everyone anyone something anything nothing
  everything thing stuff who which what when where while why how because cause since though although
  if as at to for by from made into onto off out up down over under about around through thru after before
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
