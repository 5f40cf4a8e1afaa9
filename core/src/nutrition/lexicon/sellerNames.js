// Each entry is a name, then other ways to say it. words.js makes each name a single term, so a
// change here needs the table to be rebuilt.
export const RESTAURANT_NAMES = `
  applebees | arbys | auntie annes | baskin robbins | boba guys | buffalo wild wings: bww
  burger king: bk, hungry jacks, hjs | california pizza kitchen: cpk | carls jr | cheesecake factory
  chick fil a: chick fila, cfa | chilis | chipotle | chopt | cinnabon | cold stone | crumbl
  dairy queen: dq | daves hot chicken: daves | del taco | dennys | dominos | dunkin: dunkin donuts
  dutch bros | einstein bros | el pollo loco: pollo loco | five guys: 5 guys | ihop
  in n out: in and out | jack in the box | jamba: jamba juice | jersey mikes | jimmy johns
  juice press | kfc | krispy kreme | le pain quotidien | little caesars
  mcdonalds: maccas, mcd, mcds, maccies, mickey d, mc donalds | mendocino farms: mendo | moes
  noodles and company: noodles & company | olive garden | outback | panda express: panda
  panera: panera bread | papa johns | peets | pf changs | philz | playa bowls | pokeworks | popeyes
  portos | potbelly | qdoba | raising canes | red lobster | sbarro | shake shack | smoothie king
  starbucks: sbux, sbucks | subway | sweetgreen: sweet green | taco bell
  texas roadhouse | tgi fridays: tgif | tim hortons: timmies | waffle house | wendys | wetzels
  blaze pizza | rubios | sonic
  white castle | wingstop | yard house
  ask italian | bella italia | black sheep | blank street | buns from home | byron | costa | dishoom
  farmer j | franco manca | gails | gbk | gdk | greggs | harvester | honest burgers | itsu
  joe and the juice: joe & the juice | kokoro | leon | morleys | nandos | nero: caffe nero, cafe nero
  ole and steen: ole & steen | pizza express | pizza hut | pret: pret a manger | prezzo
  toby carvery | wagamama: waga | wahaca | wetherspoons: spoons pub | yo sushi | zizzi
  bakers delight | boost juice | chargrill charlies | donut king | el jannah | gloria jeans | grilld
  gyg: guzman y gomez, guzman | mad mex | muffin break | oakberry | oporto | red rooster | rolld
  schnitz | soul origin | zambrero
  astons | breadtalk | jinjja | jollibee | kenny rogers | koi | liho | marrybrown | mr bean
  old chang kee: ock | saladstop | secret recipe | soup spoon | stuffd | toast box | wok hey | ya kun
  crystal jade | killiney | papparich | pastamania | putien | swensens | behrouz | chai point
  zus | barbeque nation | ccd | chaayos | eatfit | faasos | theobroma
  cafe de coral | chagee | chatime | dicos | din tai fung: dtf | fairwood | gong cha | haidilao
  heytea: nayuki, hey tea, tealive, chicha, each a cup, sharetea, kung fu tea, coco fresh tea
  luckin | mixue | tastien | tim ho wan
  bhc | bonchon | coco ichi: coco ichibanya, coco curry | doutor | ediya | ichiran | ippudo | komeda
  kyochon | lotteria | marugame | matsuya | mega coffee | mister donut | mos burger | ootoya | paiks
  paris baguette | saizeriya | sukiya | sulbing | tous les jours | twosome | yoshinoya
`;

export const SHOP_AND_MAKER_NAMES = `
  aldi | asda | boots | coop: co op | costcutter | ikea | lidl | londis
  marks and spencer: m & s, marks & spencer, mns | morrisons | ocado | sainsburys | spar | tesco
  waitrose | coles | iga | woolworths: woolies | costco | erewhon | trader joes: tjs | walmart | wawa
  wegmans | whole foods | zabars | aeon | carrefour | donki | emart | fairprice | family mart: famima
  hema | lawson | ministop | muji | pxmart | seven eleven: 7 - 11, 7 eleven, 7/11, 小七
  alpro | amys | arnotts | barilla | batchelors | bibigo | binggrae | biotiful | birds eye | bold bean
  bonne maman | britannia | cadbury | calbee | campbells | cathedral city | charlie bighams | cottees
  dannon | danone | ginsters | glico | haldirams | heinz | john west | kelloggs | kirkland | kraft
  lotte | mcvities | meiji | merchant gourmet | morinaga | nabisco | napolina | nestle | nissin
  nongshim | old el paso | orion | ottogi | paldo | pataks | pepperidge farm | pillsbury | progresso
  aunt bessies | baxters | dr oetker | higgidy | jimmy dean | mccain | morningstar | mr kipling
  myprotein | rowntrees | schweppes | stouffers | tasty bite | havmor | vadilal
  pulmuone | sanitarium | sharwoods | sunrice | tyson | uncle bens | uncle tobys | yeo valley
`;
