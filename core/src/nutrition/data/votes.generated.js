// Written by core/scripts/meals/train.js.
export const VOTES = `a0 #0.002	]MNOMONO
a0 #0.003	ZNOONOOO
a0 #0.03	YMOOONOO
a0 #01size	LMOOLXWO
a0 #02size	MMOONVUO
a0 #exactg	NMNNOSUR
a0 #exactmg	VPPPPNNO
a0 #exactml	MOOONWRP
a0 #exactoz	MNOONUTO
a0 #unitbox	ONPPPPUO
a0 #unitcan	NOOPOTSM
a0 #unithandful	OOPPONZL
a0 #unitladle	OOOOPPVN
a0 #unitpot	UTPPOINQ
a0 #unitshot	OSWPPNLN
a0 #unitsquare	NNPPORUN
a0 #unittablespoon	NMOOOVTO
a0 #w0shared	LNOONUJ[
a0 #w0split	LNTONRKX
a0 #w1size	MNNONUVO
a0 #w2a	OMOONVRO
a0 #w2few	ONPPNVOP
a0 #x1	NMOOMSXO
a0 #x2	NOOONOWO
a0 196	PJPVPPPP
a0 30%	RMSPNPPP
a0 4.5%	UPMPNPPP
a0 5	VKOPPPPP
a0 a	UMNNPTPN
a0 about	WONPMPPP
a0 abt	UKPPPPPP
a0 across	UPOPMPPP
a0 aexactoz	NOPOPVOO
a0 after	STNPLPPP
a0 afternoon	YGOPQPPP
a0 again	WONPLPPP
a0 aged	MSOPQPPP
a0 agedashi	PTLPPPPP
a0 air	KWQPOPOP
a0 aka	YONOLPPP
a0 americano	LWNPPPPP
a0 amul	KWOPOPPP
a0 andhra	MOVPOPPP
a0 andouille	MMWPOPPP
a0 appa	UMOPPPPP
a0 applesauce	OVLPOPPP
a0 arabica	KTOPRPPP
a0 arborio	MMXPOPPP
a0 around	WNOPMPPP
a0 as	XONPLPPP
a0 asparagus	OXOPKPPP
a0 at	WNRPKPOP
a0 ate	ZNMPLPPP
a0 aunitbit	WPPPPLOP
a0 aunitfootlong	OTPPPMPP
a0 aunithandful	LOOPOSTO
a0 aunitpint	LPPPPRRP
a0 aunitscoop	NPOPOVOP
a0 aunitside	VPPPPLOO
a0 aunitstick	VPPPPMOO
a0 aunitteaspoon	LPPPPVOP
a0 aussy	VOLPOPPP
a0 b	XLNPOPPP
a0 babybel	OZMPJPPP
a0 bagel	PSJOUPPP
a0 bagged	NUOPOPPP
a0 bake	OOOOUPPP
a0 bakery	RPKOTPPP
a0 bao	OQKPUPPP
a0 bar	SRNOVLLO
a0 barista	KOXPNPPP
a0 base	SOLPSPPP
a0 basically	WONPMPPP
a0 bathed	SNPPOPPP
a0 batter	VLMPRPPP
a0 bc	UOOPLPPP
a0 bechamel	PNWPKPPP
a0 bed	XOOPNOMO
a0 beef	NNQOUOPP
a0 been	KOSPSPPP
a0 before	YOMPLPPP
a0 bega	MVOPOPPP
a0 begedil	NVMPNPPP
a0 belly	NNNPWPPP
a0 benedict	VLOPPPPP
a0 bengali	ONNPVPPP
a0 besan	SKPPRPPP
a0 beside	WOOPKPPP
a0 between	XOOPKPPP
a0 biscoff	NTPPOPPP
a0 biscotti	NSOPPPPP
a0 bit	TNNTQOLO
a0 bitter	RJQPSPPP
a0 blackcurrant	ONOPTPPP
a0 blanket	RKNOXPOO
a0 blitzed	UPOPMPPP
a0 blob	SNPPPPPP
a0 blueberry	QUQOKPPP
a0 boat	WNMPOPPP
a0 bone	GSURQOPP
a0 boston	PNSPNPPP
a0 bottle	NKROORUO
a0 bottled	LSKPVPPP
a0 bowl	LILMXUUQ
a0 breaded	OSSPLPPP
a0 breadstick	OVOPMPPP
a0 breast	NMUPRPPP
a0 bright	VMOOOOPO
a0 brine	MOUPQPPP
a0 brisket	NQWPJPPP
a0 broken	MSTPNPPP
a0 brunch	YKPPMPPP
a0 built	UPOPMPPP
a0 butadon	UPOPLPPP
a0 butatama	LQUPNPPP
a0 buttered	MYOPLPPP
a0 buttermilk	LWPPNPPP
a0 buttery	SMPPPPPP
a0 cab	XMLPOPPP
a0 cacao	PNTPOPPP
a0 cacik	NUOPNPPP
a0 caffeine	UNNOOPPP
a0 cake	RRLOTPPP
a0 calcium	SOJPUPPP
a0 came	XONPKPPP
a0 campari	OSTPJPPP
a0 canned	KSOPTOPP
a0 canteen	XKPPNPPP
a0 casserole	MLQOVPPP
a0 celery	NUPPNPPP
a0 chaa	LWLPQPPP
a0 chamomile	NUPPNPPP
a0 chawanmushi	PXKPMPPP
a0 chestnut	KTQPQPPP
a0 chewy	RLUPOPPP
a0 chojang	KRTPPPPP
a0 chundo	LVOPOPPP
a0 chunk	OPOPUPMP
a0 cleaned	NPVPMPPP
a0 clotted	OWOPMOPP
a0 cloud	ULOPPPPP
a0 club	HUPPTOPP
a0 coated	WNKPQPPP
a0 coating	NPMPUPPP
a0 cocoa	RKSPPPPP
a0 colleague	UNNPOPPP
a0 combo	ISOPVPPP
a0 come	TPOPNPPP
a0 comfort	VONPNPPP
a0 compote	OPLPUPPP
a0 con	UONPOPPP
a0 cooking	LLSPVOPP
a0 cool	XNMPNPPP
a0 cooled	NPUPNPPP
a0 cored	KNXPPPPP
a0 cracked	XMOPLPPP
a0 crackling	TNQPNPPP
a0 creamed	NUMPQPPP
a0 creaming	NNVPOPPP
a0 creme	QLPPTPPP
a0 crispy	OLRPSPPP
a0 crumb	ONPNVPPP
a0 crumbed	ORLPTPPP
a0 crumbly	UMOPOPPP
a0 crunch	PMNOVPOP
a0 cubed	OPUPLPPP
a0 currant	ONUPOPPP
a0 curtido	LYMPOPPP
a0 dabba	ULPPPPPP
a0 darjeeling	LUOPOPPP
a0 deep	VJOPRPPP
a0 defrosted	LOVPOPPP
a0 demi	OIWPQPPP
a0 dense	ULPPPPPP
a0 deseeded	MNWPMPPP
a0 dessert	QMPPSPPP
a0 devil	KUPPPPPP
a0 didnt	ZLNOMPPP
a0 dip	VINPTPPP
a0 dipped	QOTPMPPP
a0 dirty	MUOPPOPP
a0 dog	LOOPWPPP
a0 drained	MOVPNPPP
a0 dressed	VSKPMPPP
a0 dressing	QKQOUPPP
a0 dried	JSTOQPPP
a0 drink	LMOQWPPP
a0 drop	POOPVOMP
a0 dry	OPWOMOOO
a0 during	VPOPKPPP
a0 each	XNMPNPPP
a0 edamame	NXMOOPPP
a0 eel	KPZPMPPP
a0 eggnog	LUPPPPPP
a0 enrobed	VOOPLPPP
a0 espresso	NOUPOPPP
a0 everything	HSRPTPPP
a0 extra	XONOOOOO
a0 farmer	LQSPPPPP
a0 fastfood	PRKPTPPP
a0 fat	SKMRTPOP
a0 fillet	LQRPTQMO
a0 filo	KOUPPPPP
a0 finished	WMPPMPPP
a0 first	YLOPMPPP
a0 fishball	NSRPMPPP
a0 fishbowl	WKOPPPPP
a0 flaked	PVMPNPPP
a0 flaky	RJUPOPPP
a0 flavored	PPJOWPPP
a0 flaxseed	PSPPNPPP
a0 flour	OFXPTPPP
a0 fluffy	VKOPPPPP
a0 foam	RLPSPPPP
a0 for	[MNPKPOP
a0 fragrant	UKPPPPPP
a0 frappuccino	PKOPWPPP
a0 free	UMNPRPPP
a0 frijole	LPUPPPPP
a0 frite	OWNPMPPP
a0 fritter	LPKPYPPP
a0 frm	VONPMPPP
a0 frothy	VKPPPPPP
a0 fun	KRNPVOPP
a0 gao	LOSPRPPP
a0 garam	UNOPNPPP
a0 gate	XLOPOPPP
a0 gem	SUOMMPPP
a0 giant	PWNPOMOO
a0 glenfiddich	KUPPPPPP
a0 glutenfree	LRLPVPPP
a0 gochujang	ONVPMPPP
a0 going	WLNPOPPP
a0 goji	PPTPLPPP
a0 goma	PTNPMPPP
a0 gooey	TLPPPPPP
a0 goreng	NMNPWPPP
a0 got	VMOPOPPP
a0 grande	NOOPMTTP
a0 grilled	NUTOLOOP
a0 gula	NNSPRPPP
a0 had	ZNNPLOPP
a0 halfsugar	LOXPMPPP
a0 halibut	LUPPPPPP
a0 halved	OPUPMPPP
a0 handful	NNOPMVRP
a0 hangover	VPNPMPPP
a0 harami	NVNPOPPP
a0 has	WONPNPPP
a0 hashbrown	RTMNOPPP
a0 heaped	XPOPLOMP
a0 hearty	UKPPPPPP
a0 her	VLPPOPPP
a0 his	XKOPOOPP
a0 hollandaise	LPVOOPPP
a0 holy	NNTPPPPP
a0 home	PWOPMPOP
a0 homemade	TONPQPPP
a0 horseradish	NVQPLPPP
a0 i	YNNOMOOO
a0 ice	SKOPTPPP
a0 ichigo	POVPKPPP
a0 icy	UOLPPPPP
a0 im	XNOOMPPP
a0 inc	UNOPNPPP
a0 incl	UOOPMPPP
a0 included	UPOPLPPP
a0 ingredient	WOLPOPPP
a0 injera	MTQPNPPP
a0 innocent	IXSPNOOP
a0 inside	RVNPLPPP
a0 instead	XPOPKPPP
a0 it	WONONOPP
a0 its	XNNPMPPP
a0 itsu	MSPPPPPP
a0 jacket	OKNPXPPP
a0 jalapeno	NMPSRPPP
a0 jangjorim	OWJPPPPP
a0 jess	UMOPPPPP
a0 jo	YINPPPPP
a0 juice	SLLRRPPP
a0 juicy	WLNPPPPP
a0 kaedama	OSNQPPPP
a0 kaofu	LWOPNPPP
a0 karaage	OWMPNPPP
a0 kari	KYMPOPPP
a0 kesar	POWPKPPP
a0 kettle	PWNPMPPP
a0 khichdi	QLOPTPPP
a0 km	UPOPNPPP
a0 kokum	NTTPKPPP
a0 korean	PXLPMPPP
a0 kraut	MMXPOPPP
a0 kulhad	VJPPPPPP
a0 l	SNNPLQTO
a0 lane	VNLOQPPP
a0 lard	KQRQRPPP
a0 large	LSPPMPRT
a0 last	UMPPOPPP
a0 latte	PRKPTPPP
a0 lavender	RLOPSPPP
a0 layer	WNMPPPPP
a0 lb	SVOPPJNP
a0 leaf	RTRONNMO
a0 left	XNNPMPPP
a0 leftover	\\KKPOPPP
a0 less	MOWPLPPP
a0 level	SNVPPMMP
a0 lim	TLPPPPPP
a0 line	VONPNPPP
a0 loaf	NONPUPPP
a0 lol	UPOPMPPP
a0 londi	NUPPNPPP
a0 long	KQSPROPP
a0 lowfat	JQUPQPPP
a0 lowsalt	KSKPWPPP
a0 luscious	ULPPPPPP
a0 m	YMNPNPPP
a0 machine	LSPPQPPP
a0 macro	TNOOROOO
a0 mak	TNOPOPPP
a0 makunouchi	NOVPMPPP
a0 mandarin	OWOPLPPP
a0 margherita	NKTPSPPP
a0 marinade	OMMPXPPP
a0 marmalade	NVNPNPPP
a0 matcha	NLWPOPPP
a0 mate	LOPPUPPP
a0 maybe	WNNPNPPP
a0 me	XKNPQOPP
a0 meal	QMOPUOPP
a0 meat	NPPOVOOO
a0 mei	VNNPNPPP
a0 merguez	MSPPPPPP
a0 meringue	JQXPNPPP
a0 mexican	NTKPSPPP
a0 mild	LOWPNPPP
a0 milo	LVPPNPPP
a0 mini	LSTPMORO
a0 minus	ZNNPLPPP
a0 mix	KLMO^POO
a0 mostly	VPOPLPPP
a0 mr	VKPPPPPP
a0 mrs	ULOPPPPP
a0 ms	OOOPUOPP
a0 mum	UMPPOOPP
a0 my	XLNOQOOO
a0 nana	JUTPNPPP
a0 napa	PMSPPPPP
a0 nasi	NUQPLPPP
a0 nd	TOOPNPPP
a0 near	WONPMPPP
a0 neat	LPXPLPPP
a0 negi	LQUPNPPP
a0 nest	VKNPQPPP
a0 newton	VNNPOPPP
a0 no	WPMNTNMN
a0 nondairy	NRJPWPPP
a0 nonfat	LVPOROOO
a0 noryangjin	UPMPNPPP
a0 nothing	XOLPNPPP
a0 nougat	OOVPLPPP
a0 nutty	TLPPPPPP
a0 oatmeal	MVKOTOOP
a0 offal	POUPMPPP
a0 office	XLOPOPPP
a0 oil	PKNRVPOO
a0 oily	OVPPKPPP
a0 omad	SMPPPPPP
a0 oop	UPPPMPPP
a0 order	XONPOMOR
a0 orecchiette	OLPPUPPP
a0 other	MPOPUPPP
a0 out	XMNPMPPP
a0 outside	YOKPMPPP
a0 p	ULOPRPPP
a0 pagi	TLPPPPPP
a0 palak	NVOPNPPP
a0 pan	ISQPTPPP
a0 pandan	NPUPMPPP
a0 panko	ONVPMPPP
a0 papaya	LWNPPPPP
a0 part	LSPPRPPP
a0 paste	NOLPXPPP
a0 patty	VLLPSPPP
a0 payday	WMMPOPPP
a0 peel	IOTRRPPP
a0 peeled	MOVPPPPP
a0 penguin	PUOPLPPP
a0 pepper	ULNOSPPP
a0 phish	PPUPLPPP
a0 piccalilli	PSNPPPPP
a0 pickled	LRTPOPPP
a0 pie	VJMOTPPP
a0 pillowy	VLPPPPPP
a0 plain	QRSOLOOP
a0 plant	OOMOXOOO
a0 pms	VLOPOPPP
a0 pod	JLSPWPPP
a0 pok	ONLPWPPP
a0 polenta	OWLPNPPP
a0 pool	VLOPOPPP
a0 pouch	NMOPWTLP
a0 pouring	LUPPPPPP
a0 pretending	VOOPKPPP
a0 promite	PTOPMPPP
a0 prosciutto	NPUPMPPP
a0 protein	SQLOSOOO
a0 puree	NNNPVPPP
a0 quail	OMWPMPPP
a0 quartered	OPVPLPPP
a0 quartersugar	MOXPLPPP
a0 ragu	PMMPVPPP
a0 rare	NNXPMPPP
a0 rasher	VKNPQPPP
a0 rassa	ONNPVPPP
a0 ratatouille	MVNPOPPP
a0 rated	VKOPPPPP
a0 raw	LRTOPOPP
a0 ready	LRQPRPPP
a0 real	UMPPNPPP
a0 really	ULOPOPPP
a0 reduced	TPPPMPPP
a0 refresher	PNPPSPPP
a0 refried	NWMPOPPP
a0 regular	MRVPKNRQ
a0 removed	MPPPSPPP
a0 restaurant	UOLPQOPP
a0 rib	PLUPPPPP
a0 ring	POPPUONP
a0 rinsed	OPYPIPPP
a0 rioja	ONNPUPPP
a0 ripe	RKOPTPPP
a0 risotto	LPNPVPPP
a0 roll	UIROQPPP
a0 rolled	VOLPPPPP
a0 romaine	VMRPNPPP
a0 round	LUPPPPPP
a0 rs	ULOPPPPP
a0 rump	MMXPOPPP
a0 rutabaga	NRUPLPPP
a0 s	VNPPNPPP
a0 sahur	SMPPPPPP
a0 salad	OSMNTOPP
a0 sambal	OXSPGPPP
a0 satsuma	NWNPMPPP
a0 sauerkraut	MWQPMPPP
a0 schiacciata	NOPPTPPP
a0 scooped	QPUPKPPP
a0 scotch	LQRPPPPP
a0 seabass	MVPPNPPP
a0 seafood	KUPPQOPP
a0 seared	KTPPQPPP
a0 seasoning	NKOPXPPP
a0 seed	SJNPVPPP
a0 seedless	KTSPOPPP
a0 served	ZNNPLPPP
a0 serving	ONPPPUOP
a0 set	SLNPSPPP
a0 shaped	TLOPRPPP
a0 shell	IPSRSPPP
a0 shelled	MQXPJPPP
a0 shirataki	PRSPKPPP
a0 short	ZKMPPPPP
a0 shot	QPOPVMNP
a0 shredded	MTTPMPPP
a0 shungiku	ONUPNPPP
a0 side	UOMOPPOP
a0 silky	WKOPPPPP
a0 simmered	YOMPLPPP
a0 simple	XOKPOPPP
a0 sixinch	NQOPPNWO
a0 sized	TMPPOPPP
a0 skin	HNTSSPPP
a0 skinless	KNMZPPPP
a0 skipped	ZNMPLPPP
a0 slice	MMOPTQSO
a0 slit	NPTPOPPP
a0 slow	URNPNPOP
a0 smashed	NVPPLPPP
a0 smoky	RKUPNPPP
a0 soaked	UMRPMPPP
a0 soda	QOROPPPP
a0 sofrito	NNUPOPPP
a0 some	XNNPNOPP
a0 someone	WONPLPPP
a0 sotong	POUPMPPP
a0 soup	TLOQQPPP
a0 spelt	NNUPPPPP
a0 spice	WMNPOPPP
a0 spiced	TKRPPPPP
a0 spilled	VMNPOPPP
a0 splash	PPOPNWMP
a0 springwater	OONPUPPP
a0 steaming	VKPPPPPP
a0 stewed	NVMPPPPP
a0 still	ZNLPMPPP
a0 stir	UPOPMPPP
a0 stomach	TORPLPPP
a0 straight	UPNPNPPP
a0 style	NNNOWPPP
a0 sugarfree	IRPWPPPP
a0 sun	YLOPNPOP
a0 sushiro	ULPPPPPP
a0 sweetened	URGOTPPP
a0 swordfish	MSPPPPPP
a0 t	TLNPRPPP
a0 tall	LNNPMUWO
a0 tallboy	UMOPOPPP
a0 tangy	TMOPPPPP
a0 tarte	ONTPOPPP
a0 tash	TMOPPPPP
a0 tempeh	MOVPNPPP
a0 tequila	QPSPMPPP
a0 that	VOROLOOO
a0 thick	RRSPPMNO
a0 thickened	VOOPMPPP
a0 thigh	JPWPQPPP
a0 thin	RQRPSKNO
a0 til	TNOPOPPP
a0 tin	QMOPMSSO
a0 to	WONONPPP
a0 toasted	LRUPNPPP
a0 toasty	UJNPSPPP
a0 today	VNOPMPPP
a0 tokyo	MTNPQOPP
a0 tonic	ONMPWPPP
a0 tonight	TOPPNPPP
a0 too	WNOPMPPP
a0 took	WMOPNOPP
a0 topping	HQPVQPPP
a0 total	UMNPPPPP
a0 tow	UKOPQPPP
a0 tree	QLOPTPPP
a0 triple	LRUPOOPP
a0 tube	VONPNPOP
a0 type	KPPPVPPP
a0 uh	XMOOOOPP
a0 um	XMNPNOPP
a0 uncooked	MOWPNPPP
a0 under	WOOPLPPP
a0 up	LONPXPPP
a0 usual	WNNPMPPP
a0 valley	NOOPTPPP
a0 vanilla	LQSOROOP
a0 vegan	HTSPSPPP
a0 velvety	ULPPPPPP
a0 vitagen	KWPPOPPP
a0 warm	URLPNPPP
a0 was	XNOPLPPP
a0 washed	KPWPOPPP
a0 watching	VNOPNPPP
a0 wedge	KVOOSQNO
a0 weighed	XNLPNPPP
a0 wheat	KPVOSOOO
a0 which	VPOPLPPP
a0 while	WOOPLPPP
a0 whipped	LTSPOOOO
a0 white	LPVOQOOO
a0 wide	KPVPOPPP
a0 without	SONOSOOO
a0 work	XNNPNPPP
a0 wrapped	XONPLPPP
a0 wth	UMOPOPPP
a0 y	VPLPOPPP
a0 yam	PMUPOPPP
a0 yerba	LRRPPPPP
a0 youtiao	NSTPLPPP
a0 yuanyang	PNSPOPPP
a0 zhacai	PUPPKPPP
a0 zi	VMOPOPPP
a0 に	TMOPPPPP
a0 トール	TPOPNPPP
a0 事给	VLOPOPPP
a0 冻柠茶	PWMPLPPP
a0 卤蛋	OWMPLPPP
a0 味	NONPUPPP
a0 咕噜肉	POTPNPPP
a0 夜	TLPPPPPP
a0 奶	LPOSRPPP
a0 小龙虾	YKPPLPPP
a0 干	MNUPPPPP
a0 斋啡	LUOPOPPP
a0 烫青菜	PWLPNPPP
a0 甜	NUOOPPPP
a0 菜	LQNOWPPP
a0 要	TPONPPPP
a0 豉	MPPPTPPP
a0 走葱	MOOWNPPP
a0 里	UOOPMPPP
a0 食咗	VOOPLPPP
a0 饮	TJPPRPPP
a0 香干	JSOPTPPP
a0 麦皮	LQPPTPPP
a0 빼고	UOOPNPPP
a0 아보카도	NPSPOPPP
a1 #0.002 	]MNOMONO
a1 #0.003 	ZNOONOOO
a1 #0.03 	YMOOONOO
a1 #01size 	LMOOLXWO
a1 #02size 	MMOONVUO
a1 #exactg 	NMNNOSUR
a1 #exactmg 	VPPPPNNO
a1 #exactml 	MOOONWRP
a1 #exactoz 	MNOONUTO
a1 #unitbox 	ONPPPPUO
a1 #unitcan 	NOOPOTSM
a1 #unithandful 	OOPPONZL
a1 #unitladle 	OOOOPPVN
a1 #unitpot 	UTPPOINQ
a1 #unitshot 	OSWPPNLN
a1 #unitsquare 	NNPPORUN
a1 #unittablespoon 	NMOOOVTO
a1 #w0shared 	LNOONUJ[
a1 #w0split 	LNTONRKX
a1 #w1size 	MNNONUVO
a1 #w2a 	OMOONVRO
a1 #w2few 	ONPPNVOP
a1 #x1 	NMOOMSXO
a1 #x2 	NOOONOWO
a1 2% 	NPNPVPPP
a1 30% 	RMSPNPPP
a1 4.5% 	UPMPNPPP
a1 5star (-	VKOPPPPP
a1 a 	UMNNPTPN
a1 about 	WONPMPPP
a1 abt 	UKPPPPPP
a1 across 	UPOPMPPP
a1 aexactoz 	NOPOPVOO
a1 after 	TSNPLPPP
a1 again 	WONPLPPP
a1 aged 	MSOPQPPP
a1 agedashitofu (-	PTLPPPPP
a1 aka 	YONOLPPP
a1 americano ()	LWNPOPPP
a1 amul 	LUOPOPPP
a1 andouille 	MMWPOPPP
a1 appa 	UMOPPPPP
a1 applejuice (-	TMOPQPPP
a1 applesauce ()	OVLPOPPP
a1 arabica 	KTOPRPPP
a1 arborio 	MMXPOPPP
a1 around 	WNOPMPPP
a1 as 	XONPLPPP
a1 asparagus ()	OXOPKPPP
a1 at 	WNRPKPOP
a1 ate 	ZNMPLPPP
a1 aunitbit 	WPPPPLOP
a1 aunitfootlong 	OTPPPMPP
a1 aunithandful 	LOOPOSTO
a1 aunitpint 	LPPPPRRP
a1 aunitscoop 	NPOPOVOP
a1 aunitside 	VPPPPLOO
a1 aunitstick 	VPPPPMOO
a1 aunitteaspoon 	LPPPPVOP
a1 aussy 	VOLPOPPP
a1 avocadotoast (-	OWMPNPPP
a1 b 	XLNPOPPP
a1 baby 	XLKPRPPP
a1 baconeggandcheese (-	VMNPOPPP
a1 bagged 	NUOPOPPP
a1 bakchormeesoup -)	UPOPLPPP
a1 bake 	OOOOTPPP
a1 bakery 	RPKOTPPP
a1 bakewelltart (-	PPVPKPPP
a1 ball 	MNOPWSLP
a1 bananaleaf (-	VMMPPPPP
a1 bar 	QSOPVLLP
a1 barista 	KOXPNPPP
a1 base 	SOLPSPPP
a1 basically 	WONPMPPP
a1 bathed 	SNPPOPPP
a1 batter ()	VLMPRPPP
a1 bc 	UOOPLPPP
a1 bechamel ()	PNWPKPPP
a1 bed 	XOOPNOMO
a1 been 	KOSPSPPP
a1 before 	YOMPLPPP
a1 bega 	MVOPOPPP
a1 begedil ()	NVMPNPPP
a1 benedict 	VLOPOPPP
a1 bengali 	ONNPVPPP
a1 besan ()	SJPPRPPP
a1 beside 	WOOPKPPP
a1 between 	XOOPKPPP
a1 bhaji ()	NMPPWPPP
a1 big 	ULOOOKVP
a1 biscotti ()	NSOPPPPP
a1 biscuit ()	SHRPTPPP
a1 bit 	TNNTQOLO
a1 black 	KOWPPPPP
a1 blackcurrant 	ONOPTPPP
a1 blacktea (-	PTPPMPPP
a1 blitzed 	UPOPMPPP
a1 blob 	SNPPPPPP
a1 blueberry ()	QSQPKPPP
a1 boat 	WLOPOPPP
a1 bone 	HQVRPPPP
a1 bostoncream (-	PNTPNPPP
a1 bottle 	OMMPOSUO
a1 bottled 	LSLPVPPP
a1 braisedegg (-	PTNPOPPP
a1 breadroll (-	NUOPMPPP
a1 breadstick ()	OVOPMPPP
a1 breast 	NNUPQPPP
a1 bright 	VMOOOOPO
a1 brisket ()	NQXPHPPP
a1 broken 	MSTPNPPP
a1 brunch 	YKPPMPPP
a1 buffet 	GUPPUPPP
a1 built 	UPOPMPPP
a1 burgerwiththelot -)	PNJPYPPP
a1 butadon ()	UPOPLPPP
a1 butatama 	LQUPNPPP
a1 butterchickenrice -)	PVPPKPPP
a1 buttered 	NWOPLPPP
a1 buttermilk 	LWQPMPPP
a1 buttery 	SMPPPPPP
a1 cab ()	XMLPOPPP
a1 cacao ()	PMTPOPPP
a1 cacik 	NUOPNPPP
a1 caffeine 	UNNOOPPP
a1 cake ()	WMKOSPPP
a1 calcium 	SOJPUPPP
a1 came 	XONPKPPP
a1 campari 	OSTPJPPP
a1 candy ()	XEQPSPPP
a1 canned 	KRRPSOPP
a1 canteen 	XJPPNPPP
a1 caramel ()	QFYPPPPP
a1 casserole ()	MLQOVPPP
a1 celery ()	MWPPNPPP
a1 chaa ()	LWLPQPPP
a1 chaipoh (-	PJYPNPPP
a1 chana 	LORPSPPP
a1 chawal ()	NWNPNPPP
a1 chawanmushi ()	PXKPMPPP
a1 cheeseontoast -)	ONMPXPOO
a1 cheesestick (-	PVOPKPPP
a1 chestnut 	KTQPQPPP
a1 chewy 	RLUPOPPP
a1 chickenbiscuit -)	PTPPLPPP
a1 chickencurry (-	NWMPOPPP
a1 chickennoodle (-	PLUPPPPP
a1 chickennoodle -)	PPVPJPPP
a1 chickennugget (-	MTOPPPPP
a1 chipandgravy -)	PTPPMPPP
a1 chipandsalsa -)	PNOPUPPP
a1 chocolatechip (-	PPVPKPPP
a1 chojang 	KRTPPPPP
a1 chopped 	NUPPNPPP
a1 chundo 	LVOPOPPP
a1 chunk 	OPOPUPMP
a1 cleaned 	NPVPMPPP
a1 cloud 	ULOPPPPP
a1 coated 	WNKPQPPP
a1 coating 	NPMPUPPP
a1 cocoa ()	SKSPPPPP
a1 coconutchutney (-	PUMPOPPP
a1 coconutrice (-	OUPPLPPP
a1 coconutrice -)	POMPTPPP
a1 colleague 	UNNPOPPP
a1 combo 	ISOPVPPP
a1 come 	TPOPNPPP
a1 comfort 	VONPNPPP
a1 con 	UPOPMPPP
a1 cooky ()	VOLNQPPP
a1 cool 	YKNPOPPP
a1 cooled 	NPUPNPPP
a1 cored 	KNXPPPPP
a1 corner 	XPOPNNMP
a1 costco 	VKPPPOPP
a1 cracked 	XMOPLPPP
a1 crackling ()	TNQPNPPP
a1 cranberry ()	TKQPQPPP
a1 creaming 	NNVPOPPP
a1 creamtea -)	PTPPLPPP
a1 creme 	QJPPUPPP
a1 crumb 	ONPNVPPP
a1 crumbed 	ORLPTPPP
a1 crumbly 	UMOPOPPP
a1 crunch 	QLNOWPPP
a1 cubed 	OPUPLPPP
a1 curdrice -)	PLOPUPPP
a1 currant 	ONUPOPPP
a1 curtido 	LYMPOPPP
a1 dabba ()	ULPPPPPP
a1 darjeeling 	LUOPOPPP
a1 defrosted 	LOVPOPPP
a1 dense 	ULPPPPPP
a1 deseeded 	MNWPMPPP
a1 dessert 	QMPPSPPP
a1 devil 	KUPPPPPP
a1 didnt 	ZLNOMPPP
a1 dinner 	RLNOVOPP
a1 dip ()	VINPTPPP
a1 dipped 	QOTPMPPP
a1 dog 	KOOPVPPP
a1 dr 	VKPPPPPP
a1 drained 	MOVPNPPP
a1 dressed 	VSKPMPPP
a1 dried 	JPUPRPPP
a1 drink 	LMOQWPPP
a1 drop 	PPPPTOMP
a1 duckrice -)	PMOPTPPP
a1 during 	VPOPKPPP
a1 each 	XNMPNPPP
a1 edamame ()	NXMOOPPP
a1 eel 	KPZPMPPP
a1 eggandchip -)	PKPPVPPP
a1 eggnog 	LUPPPPPP
a1 eggroll (-	MNPPUPPP
a1 enrobed 	VOOPLPPP
a1 espresso ()	NOUPOPPP
a1 everything 	HUSPOPPP
a1 everythingbagel (-	NJNP\\OOP
a1 extra 	XONOOOOO
a1 farmer 	LQSPPPPP
a1 fastfood 	PRKPTPPP
a1 fat 	SKMRTPOP
a1 fillet 	LPSPTQMO
a1 filo 	KOUPPPPP
a1 finished 	WMPPMPPP
a1 first 	YLOPMPPP
a1 fish ()	YJMPRPPP
a1 fishandchip -)	RMOPSPPP
a1 fishball ()	POTPOPPP
a1 fishballsoup (-	PSOPNPPP
a1 fishbowl ()	WKOPPPPP
a1 fishcurry (-	PWNPLPPP
a1 flakedalmond (-	PVMPNPPP
a1 flaky 	RJUPOPPP
a1 flavored 	POKOXPPP
a1 flaxseed ()	PSPPNPPP
a1 flour ()	OKPPVPPP
a1 fluffy 	VKOPPPPP
a1 foam 	RLPSPPPP
a1 for 	[MNPKPOP
a1 fragrant 	UKPPPPPP
a1 frappuccino ()	PKOPWPPP
a1 free 	UMNPRPPP
a1 friedonion (-	PNTPOPPP
a1 frijole 	LPUPPPPP
a1 frite 	OXNPLPPP
a1 frm 	VONPMPPP
a1 frothy 	VKPPPPPP
a1 fruit ()	PMLOYPPP
a1 gao 	KPSPRPPP
a1 garam 	TOOPNPPP
a1 garlicbread (-	UVMMLPPP
a1 garlicsauce (-	OJWOQPPP
a1 gate 	XLOPOPPP
a1 gem 	SUOMMPPP
a1 giant 	QTPPPMPP
a1 gingerbeer (-	PKSPSPPP
a1 glenfiddich 	KUPPPPPP
a1 glutenfree 	LRLPVPPP
a1 gobo 	OOVPMPPP
a1 gochujang ()	ONVPMPPP
a1 going 	WLNPOPPP
a1 goji 	PPUPLPPP
a1 golden 	UJPQPPPP
a1 gooey 	TLPPPPPP
a1 got 	VMOPOPPP
a1 grande 	NOOPMTTP
a1 greek 	KLZPOPPP
a1 greeksalad (-	OYNPIPPP
a1 greenbean (-	OVMOPOOO
a1 greenonion (-	PTMPPPPP
a1 gulamelaka (-	PLVPOPPP
a1 had 	ZNNPLOPP
a1 halfbaked (-	VLNPPPPP
a1 halfsugar 	LOXPMPPP
a1 halibut 	LUPPPPPP
a1 halved 	OPUPMPPP
a1 handful 	NNOPMVRP
a1 hangover 	VPNPMPPP
a1 harami ()	NVNPOPPP
a1 has 	WONPNPPP
a1 hashbrown ()	RTMNOPPP
a1 heaped 	XPOPLOMP
a1 hearty 	UKPPPPPP
a1 her 	VLPPOPPP
a1 his 	XKOPOOPP
a1 hollandaise ()	LPVOOPPP
a1 holy 	NNTPPPPP
a1 homemade 	TNNPQPPP
a1 honeytoast (-	PLPPUPPP
a1 hotdogbun (-	PMNPUPPP
a1 hummus ()	KXNPOPPP
a1 i 	YNNOMOOO
a1 ice ()	SJOPTPPP
a1 im 	XNOOMPPP
a1 inc 	UNOPNPPP
a1 incl 	UOOPMPPP
a1 included 	UPOPLPPP
a1 indian 	VMMPQPPP
a1 ingredient 	WOLPOPPP
a1 injera 	MTQPNPPP
a1 inside 	RVNPLPPP
a1 instead 	XPOPKPPP
a1 it 	WONONOPP
a1 italian 	KTNPTPPP
a1 its 	XNNPMPPP
a1 itsu 	MSPPPPPP
a1 jagarikosalad -)	PPVPJPPP
a1 jalapeno ()	NLPSRPPP
a1 jangjorim ()	OWJPPPPP
a1 jeera 	LMVPQPPP
a1 jeerarice (-	OVLPOPPP
a1 jerkchickenriceandpea -)	PKPPVPPP
a1 jerkchickenwithriceandpea -)	PJPPWPPP
a1 jess 	UMOPPPPP
a1 juice ()	SMMRQPPP
a1 juicy 	WLNPPPPP
a1 just 	XPNNMPPP
a1 kadhirice -)	PUPPKPPP
a1 kaedama ()	OSNQPPPP
a1 kaofu 	LWOPNPPP
a1 karaage ()	OVMPNPPP
a1 kimbap ()	SROPLPPP
a1 km 	UPOPNPPP
a1 kopigao -)	PPSPMPPP
a1 kraut 	MMXPOPPP
a1 l 	SNNPLQTO
a1 lane 	VNLOQPPP
a1 lard 	KQRQRPPP
a1 large 	LSPPMPRT
a1 last 	UMPPOPPP
a1 latte ()	PSLPSPPP
a1 layer 	WNMPPPPP
a1 lb 	SVOPPJNP
a1 leaf 	OTSOPNMO
a1 left 	XNNPMPPP
a1 leftover 	\\KKPOPPP
a1 lemonpepper (-	PNVPMPPP
a1 lemonpotato (-	PUOPLPPP
a1 less 	MOWPLPPP
a1 level 	SNVPPMMP
a1 lim 	TLPPPPPP
a1 limejuice (-	PXKPMPPP
a1 line 	VONPNPPP
a1 little 	YNOPNOMO
a1 loaf 	NONPUPPP
a1 lol 	UPOPMPPP
a1 londi 	NUPPNPPP
a1 love 	KPPPVPPP
a1 lowsalt 	KSKPWPPP
a1 luscious 	ULPPPPPP
a1 m 	\\MMPLPPP
a1 macaronisoup (-	PKNPWPPP
a1 machine 	LTPPQPPP
a1 macro 	UNOOROOO
a1 mak 	UNOPNPPP
a1 mandarin ()	OVOPLPPP
a1 maple ()	QKWPMPPP
a1 margherita ()	NKUPSPPP
a1 marinade 	OMMPXPPP
a1 marmalade 	NVNPNPPP
a1 masala 	NLUOSPPP
a1 mash ()	NWLPOPPP
a1 matcha ()	NNXPLPPP
a1 mate 	LOPPUPPP
a1 maybe 	WNNPNPPP
a1 me 	XKOPOOPP
a1 meal 	NOOPUPPP
a1 meat 	NPLOYOOO
a1 meesua (-	PSNPOPPP
a1 mei 	VNNPNPPP
a1 merguez 	MSPPPPPP
a1 meringue 	JQXPNPPP
a1 microwave 	KTRPOPPP
a1 mild 	LOWPNPPP
a1 milktea (-	QJOPVPPP
a1 minced 	KO\\OMOOP
a1 mini 	LRVPLORO
a1 minus 	ZNNPLPPP
a1 mixedvegetable (-	PKVPPPPP
a1 mostly 	VPOPLPPP
a1 mr 	VKPPPPPP
a1 mrs 	ULOPPPPP
a1 multigrain ()	MOVOROOO
a1 mum 	UMPPOOPP
a1 mushroomtoast (-	PUOPLPPP
a1 mushroomtoast -)	PTQPJPPP
a1 mutton ()	RHWPPPPP
a1 my 	XLNOQOOO
a1 naked 	NUNPPPPP
a1 nana 	JUTPNPPP
a1 napa ()	PKUPPPPP
a1 nasi ()	OTPPMPPP
a1 nasilemakwithchicken -)	POMPTPPP
a1 nd 	TOOPNPPP
a1 near 	WONPMPPP
a1 neat 	LPXPLPPP
a1 neep 	OXNPLPPP
a1 negi 	LQUPNPPP
a1 nest 	VKNPQPPP
a1 newton 	VNNPOPPP
a1 nondairymilk (-	POLPWPPP
a1 nonfatmilk (-	OSQPMPPP
a1 noodlesoup (-	PKMPXPPP
a1 noryangjin 	UPMPNPPP
a1 nothing 	XOLPNPPP
a1 nougat 	OOVPLPPP
a1 nutty 	TLPPPPPP
a1 oatlatte (-	OWPPNNPP
a1 offal 	POUPMPPP
a1 office 	UOOPNPPP
a1 omad 	SMPPPPPP
a1 onionring (-	PVMPNPPP
a1 oop 	UPPPMPPP
a1 order 	XONPOMOR
a1 orecchiette ()	OLPPUPPP
a1 other 	MPOPUPPP
a1 out 	XMNPMPPP
a1 outside 	YOKPMPPP
a1 p 	ULOPRPPP
a1 pagi 	TLPPPPPP
a1 palakpaneer (-	OTOPNPPP
a1 pan 	ISQPSPPP
a1 pandan 	OOUPMPPP
a1 panko ()	ONVPMPPP
a1 papaya ()	LVNPPPPP
a1 part 	LSPPRPPP
a1 paste 	NOLPXPPP
a1 patty ()	VLLPSPPP
a1 payday 	WMMPOPPP
a1 peasoup (-	UJQPPPPP
a1 peel 	IOTRRPPP
a1 peeled 	MOVPPPPP
a1 pepper ()	VKPPQPPP
a1 pepperandonion (-	PNSPOPPP
a1 perilla 	ONVPNPPP
a1 phishfood (-	PPUPLPPP
a1 piccalilli ()	PSNPPPPP
a1 pickled 	LURPNPPP
a1 pilaurice -)	PMOPTPPP
a1 pillowy 	VLPPPPPP
a1 plain 	NTTOLPPP
a1 pms 	VLOPOPPP
a1 pod 	JLSPWPPP
a1 polenta ()	OWLPNPPP
a1 pool 	VLOPOPPP
a1 porkbelly (-	OMYPKPPP
a1 porkfloss (-	PVKPPPPP
a1 porkmince (-	PNTPOPPP
a1 porkscratching (-	PUMPNPPP
a1 pouch 	NMOPWTLP
a1 pouring 	LUPPPPPP
a1 pretending 	VOOPKPPP
a1 promite 	PTOPMPPP
a1 prosciutto ()	NPUPMPPP
a1 protein 	UJNPTPPP
a1 proteinbar (-	RSMPOPPP
a1 puree 	NNNPVPPP
a1 quartered 	OPVPLPPP
a1 quartersugar 	MOXPLPPP
a1 ragu ()	PMMPVPPP
a1 rare 	NNXPMPPP
a1 rasher ()	WIOPRPPP
a1 ratatouille 	MVNPOPPP
a1 rated 	VKOPPPPP
a1 raw 	KQUOQPPP
a1 ready 	HTQPSPPP
a1 real 	UMPPNPPP
a1 really 	ULOPOPPP
a1 reduced 	TPPPMPPP
a1 refresher ()	PNPPSPPP
a1 regular 	LSUPLNRQ
a1 removed 	MPPPSPPP
a1 restaurant 	UOLPQOPP
a1 rib ()	PLUPOPPP
a1 riceandpea (-	PUNPNPPP
a1 ricebowl (-	SKLPVPPP
a1 ricenoodle -)	POIPXPPP
a1 rinsed 	OPYPIPPP
a1 rioja ()	ONNPUPPP
a1 ripe 	RKOPTPPP
a1 risotto ()	LQNPVPPP
a1 roasted 	MUQOOPPP
a1 roastedpepper (-	PMSPPPPP
a1 roastedpotato (-	P[LPJPPP
a1 roll ()	VKNPRPPP
a1 rolled 	VOLPPPPP
a1 romaine ()	VMQPNPPP
a1 round 	LUPPPPPP
a1 rs 	ULOPPPPP
a1 rump 	MMXPOPPP
a1 rutabaga 	NRUPLPPP
a1 s 	VNPPNPPP
a1 sabzi ()	RKMPWPPP
a1 sahur 	SMPPPPPP
a1 salad ()	NRLMWPPP
a1 saladchicken -)	PUPPKPPP
a1 saltandvinegar (-	PHTPUPPP
a1 sambal ()	OOVPLPPP
a1 sambar ()	OUMPPPPP
a1 sardin 	JVNPSPPP
a1 satsuma ()	NWNPMPPP
a1 sauerkraut 	MWQPMPPP
a1 sayur ()	PTQPLPPP
a1 scampiandchip -)	PMPPTPPP
a1 schiacciata 	NOPPTPPP
a1 scoop 	LNOPPTTP
a1 scooped 	QPUPKPPP
a1 scotch 	MSRPOPPP
a1 sea 	UOOOOPPP
a1 seabass ()	MVPPNPPP
a1 seafood 	KUPPQOPP
a1 seared 	KTPPQPPP
a1 seasoning ()	NKOPXPPP
a1 seed ()	SJOPUPPP
a1 seedless 	KTSPOPPP
a1 served 	ZNNPLPPP
a1 serving 	ONPPPUOP
a1 sesamebagel (-	OKTPSPPP
a1 shaped 	TLOPRPPP
a1 shell 	IPSRSPPP
a1 shelled 	MQXPJPPP
a1 shepherd 	MMYPOPPP
a1 shirataki ()	PRSPKPPP
a1 short 	XNJPQPPP
a1 shot 	QPOPVMNP
a1 shredded 	MURPNPPP
a1 shungiku 	ONUPNPPP
a1 side 	VOMOPPPP
a1 sidesalad (-	OSNPPPPP
a1 silky 	WKOPPPPP
a1 simmered 	YOMPLPPP
a1 simple 	XOKPOPPP
a1 sixinch 	NQOPPNWO
a1 sized 	TMPPOPPP
a1 skin 	IOTSRPPP
a1 skinless 	KNMZPPPP
a1 skipped 	ZNMPLPPP
a1 slice 	MMOPTQSO
a1 slit 	NPTPOPPP
a1 slow 	URNPMPOP
a1 small 	OPOOKRRT
a1 smoked 	KROPUPPP
a1 smoky 	RKUPNPPP
a1 soaked 	VLRPMPPP
a1 sofrito 	NNUPOPPP
a1 some 	XNNPNOPP
a1 someone 	WONPLPPP
a1 soup ()	SLMQSPPP
a1 spanish 	PMNPVPPP
a1 spelt 	NNUPPPPP
a1 spice ()	XLNPOPPP
a1 spiced 	TKRPPPPP
a1 spilled 	VMNPOPPP
a1 splash 	PPOPNWMP
a1 steaming 	VKPPPPPP
a1 stewed 	NVMPPPPP
a1 still 	ZNLPMPPP
a1 stir 	UPOPMPPP
a1 stirfry ()	YPLPLPPP
a1 stirfrybroccoli -)	PPUPKPPP
a1 stomach 	TORPLPPP
a1 straight 	UPNPNPPP
a1 stringcheese (-	OVMPNPPP
a1 style 	NNOPVPPP
a1 sugarfree 	JPPWPPPP
a1 sun 	YKOPNPOP
a1 sushiro ()	ULPPPPPP
a1 sweet ()	UOUOLONO
a1 sweetened 	UPIOUPPP
a1 sweetpotato (-	SKSPQPPP
a1 sweetpotatofry (-	PZIPOPPP
a1 swordfish 	MSPPPPPP
a1 t 	TOOPOPPP
a1 tall 	LNNPMUWO
a1 tallboy 	UMOPOPPP
a1 tangy 	TMOPPPPP
a1 tarte 	ONTPOPPP
a1 tash 	TMOPPPPP
a1 teaegg (-	NVNPOPPP
a1 tempeh ()	MMXPNPPP
a1 tequila ()	QPSPMPPP
a1 teriyakichicken (-	OLXPNPPP
a1 thaiicedtea (-	PTOPNPPP
a1 that 	WNRPLOPP
a1 thick 	SRSPNMNO
a1 thickened 	VOOPMPPP
a1 thigh 	JPWPPPPP
a1 thin 	SQSPSKNO
a1 threeinone 	LNMPZPPP
a1 tiger 	KXOPOPPP
a1 til 	TNOPOPPP
a1 tin 	QMOPMSSO
a1 tiny 	WPNPMOPP
a1 to 	WONONPPP
a1 toasted 	LRUPNPPP
a1 toasty ()	VJNPSPPP
a1 today 	VNOPMPPP
a1 toffee ()	SKVPMPPP
a1 tofu ()	OLUOSOOO
a1 tofumisosoup (-	PTOPMPPP
a1 tokyobanana (-	MVOPOOPP
a1 tomatosoup (-	NMWPNPPP
a1 tomyam ()	PKWPNPPP
a1 tonight 	TOPPNPPP
a1 too 	XNOPLPPP
a1 took 	WMOPNOPP
a1 topping 	HRPVPPPP
a1 tortillastrip (-	PMWPMPPP
a1 total 	UMNPPPPP
a1 tree 	QLOPTPPP
a1 triple 	LRUPOOPP
a1 tube 	VONPNPOP
a1 tunainspringwater -)	OONPUPPP
a1 type 	KPPPVPPP
a1 uh 	XMOOOOPP
a1 um 	XMNPNOPP
a1 uncooked 	MOWPNPPP
a1 under 	WOOPLPPP
a1 unsweetenedsoymilk (-	PTNPOPPP
a1 usual 	WNNPMPPP
a1 valley 	NOOPTPPP
a1 vanilla 	LPUOQPPP
a1 vegan 	HRTPSPPP
a1 vegetable ()	PKSPTPPP
a1 vegetablesoup (-	OLPPUPPP
a1 velvety 	ULPPPPPP
a1 vermicelli ()	PIWPQPPP
a1 vitagen 	KWPPOPPP
a1 walkersaltandvinegar -)	PONPUPPP
a1 warm 	URLPNPPP
a1 was 	XNOPLPPP
a1 washed 	KPWPOPPP
a1 watching 	VNOPNPPP
a1 weighed 	XNLPNPPP
a1 wheat 	KOVOSOOO
a1 which 	VPOPLPPP
a1 while 	WOOPLPPP
a1 whipped 	LVSPMPPP
a1 whippedcream (-	NNSPROOO
a1 white 	IRTOSPPP
a1 whiterice (-	PVKPQPPP
a1 wholemealspaghetti (-	PUMPOPPP
a1 wide 	KPVPOPPP
a1 without 	SONOSOOO
a1 work 	XNNPNPPP
a1 wrapped 	XOOPLPPP
a1 wth 	UMOPOPPP
a1 y 	VPLPOPPP
a1 yam ()	PLSPQPPP
a1 yerba 	LRRPPPPP
a1 yogurtcoveredraisin (-	PKUPPPPP
a1 yorkshire ()	PIWPPPPP
a1 yuanyangiced (-	PMSPPPPP
a1 zhacai ()	PUPPKPPP
a1 zichar (-	VMOPNPPP
a1 に 	TMOPPPPP
a1 トール 	TPOPNPPP
a1 事给 	VLOPOPPP
a1 冻柠茶 ()	PWMPLPPP
a1 卤蛋 ()	OWMPLPPP
a1 味 	NONPUPPP
a1 咕噜肉 ()	POTPNPPP
a1 夜 	TLPPPPPP
a1 奶 	LPOSRPPP
a1 小龙虾 ()	YKPPLPPP
a1 干 	MNUPPPPP
a1 斋啡 	LUOPOPPP
a1 烫青菜 ()	PWLPNPPP
a1 甜 	NUOOPPPP
a1 要 	TPONPPPP
a1 豉 	MPPPTPPP
a1 走葱 	MOOWNPPP
a1 里 	UOOPMPPP
a1 食咗 	VOOPLPPP
a1 饮 	TJPPRPPP
a1 香干 	JSOPTPPP
a1 麦皮 	LQPPTPPP
a1 빼고 	UOOPNPPP
a1 아보카도 	NPSPOPPP
a10 #0.002	PQQPNUKP
a10 #0/01	PMWPLPPP
a10 #02	QVQNLPPO
a10 #03	TUNNJPQP
a10 #04	SKWOLOPP
a10 #05	OQROMRRO
a10 #exactg	KVOMXMQN
a10 #exactkg	RUPPJPPP
a10 #exactoz	KSNOOXOO
a10 #unitbag	NKOPYPPP
a10 #unitbite	SXOPIPMP
a10 #unitbowl	PXNONOPO
a10 #unitcan	KLWPSPPP
a10 #unitcarton	MVMPPQPP
a10 #unitcup	NSTONPPO
a10 #unitfinger	KPPPPVPP
a10 #unitpack	LTNPXMOO
a10 #unitpiece	IXTONQMP
a10 #unitserving	LWOPOSMP
a10 #unitsheet	IVPPQPPP
a10 #unittablespoon	HTOOQWNQ
a10 #unitteaspoon	JVOPPRPP
a10 #w0half	MXOOORMO
a10 #w0shared	JUUPOOOP
a10 #w0two	OPQPPOOQ
a10 #w1	TLWOPLQN
a10 #w2	JSONPRVO
a10 #w2a	OUNPMQPP
a10 #x2	JTPPSOQP
a10 #x3	MYKPPPPP
a10 2%	NOSPPTLP
a10 ^	UTPLPOOM
a10 a	UOQMQRNM
a10 about	QYOOLNOO
a10 acronym	VJPPPPPP
a10 actually	[KPPOLOP
a10 added	ISJO]OOO
a10 admin	WLOPPOPP
a10 affair	UPPPPKPP
a10 afternoon	UOSPLOPP
a10 again	\\KLPOMPP
a10 ago	\\OOPMNLP
a10 airport	WJPPPPPP
a10 all	XLPOOPOO
a10 also	RKRPORPP
a10 american	NNWPKRPP
a10 americano	RUNPQKPP
a10 amo	KOPPPWPP
a10 amoy	SRMPQPMP
a10 anyway	UOPPPLQO
a10 apple	VNPOOPNO
a10 are	[KPPPLOP
a10 asize	RTMPNRNP
a10 asparagus	PYNOMPMO
a10 at	UMRNLVLP
a10 ate	TPOOTMNO
a10 aunitbit	MQQPOQQP
a10 aunitcup	PNXOMOOO
a10 aunitglass	OSIPQVOP
a10 aunithandful	JXMONSRO
a10 aunitmug	WOOPQJPP
a10 aunitteaspoon	SLPPPQPP
a10 bad	VKOPPPPP
a10 bag	SMOPXKNP
a10 bagel	LOLPVTOO
a10 baguette	LPOPUPQP
a10 baked	TQOPPNOP
a10 ball	PNMPRVLP
a10 banana	RPTOMNQO
a10 bao	RMNPQTOO
a10 bar	OMMPVTMP
a10 barbecue	NTQOQNPO
a10 basil	OPUPOPNP
a10 basmati	UKMPPRPP
a10 bath	PMUPMSNP
a10 batter	WMPPMPPP
a10 bc	LTSPMQPP
a10 bean	PTPOPNOO
a10 because	JWOPPSNO
a10 bechamel	PLXPMPPP
a10 beef	QPROOOQO
a10 before	NVOOPQNO
a10 bento	KUOPQPPP
a10 between	KTRPMRPQ
a10 bhaat	PPPPPLTP
a10 bhaji	QUPPISMP
a10 bing	NNMPXPPP
a10 biscuit	TPMOVNMO
a10 black	TOPOPLRO
a10 bok	OTMPQOQP
a10 branch	YNOPOLPP
a10 bread	MRSOOROO
a10 break	YJPPPNPP
a10 breakfast	TVLOMJOV
a10 brew	PNNPUPPP
a10 brewed	KPPPPUPP
a10 britannia	PSTPJPPP
a10 broke	TLPPPPPP
a10 broth	QMZPJOPP
a10 brown	NOVONQPP
a10 brunch	LRPPSPPP
a10 buffet	KUPPPPPP
a10 bun	RMSOTLOO
a10 burger	TTOPPJPO
a10 burrito	QVJPWKNP
a10 buttered	YHOPPPPP
a10 by	YKOPMQPP
a10 c	LVMPSLRO
a10 caesar	VOSPMKPP
a10 caf	PPSPNPPP
a10 cake	KQSORSMO
a10 calcium	MQOPTPPP
a10 candle	XHPPPPPP
a10 cant	TMOPPSMP
a10 caper	OVROJPPP
a10 cappuccino	TMNPRRNP
a10 capsicum	ONPPSPPP
a10 caramelised	PUPPPKPP
a10 centre	LKYPPPPP
a10 chai	RRNPPQMP
a10 chana	LSPPOYKP
a10 charsiu	NQTPNPPP
a10 chawal	WIPPPPPP
a10 cheddar	MRPOPUOO
a10 cheeseburger	HRPPRRSP
a10 chicken	LQVOSQKO
a10 chip	KWLOSSNO
a10 chocolate	LTMOVQNO
a10 chorizo	OMSPNSPP
a10 chow	NJPPTUPP
a10 choy	PUKPPOPP
a10 chutney	KTSPMNSP
a10 ciabatta	OISPUPPP
a10 cilantro	NOWPLNSP
a10 class	STKPPOPP
a10 clock	XKPPPNPP
a10 coated	MINPZRPP
a10 coating	PMLPXPPP
a10 cob	QPPPOTLP
a10 coffee	OUJOSSNO
a10 colada	XMPPPKPP
a10 coleslaw	OUTPIOQP
a10 combo	J[PPNNPP
a10 commute	SOPPPLRP
a10 con	URMPMPPP
a10 concentrate	IPWPPPPP
a10 cooked	RNIOVRRP
a10 cooky	KWNPQQOO
a10 corn	KQVOPPPO
a10 cornflake	WIPPPPPP
a10 courtesy	TLPPPPPP
a10 covered	OKUPNSPP
a10 crab	JSROPQRP
a10 cracker	KTNONVPO
a10 crayfish	MVPPPMPP
a10 cream	OXNONLRO
a10 crisp	MQOOOSSO
a10 crispy	SMQPOPPP
a10 croissant	JMQPVSPP
a10 crunch	KWOPOQPP
a10 crunchy	LQPPPUOP
a10 crust	OMKO\\POP
a10 cup	LMROSTOO
a10 curry	TOQOQPMO
a10 curtido	PNVPMQPP
a10 custard	JRUPONRP
a10 cut	NMRPQUMP
a10 cycle	YHPPPOPP
a10 dal	LRNPURNP
a10 day	[KOOPOOO
a10 de	PQKPTQPP
a10 degree	LMOPTTPP
a10 delite	OLPPPUPP
a10 did	TMOPORPP
a10 didnt	XPMOOOOP
a10 died	VJPPPPPP
a10 diet	TKPPRPPP
a10 digestive	MVPPKSPP
a10 dinner	QOMOXMOP
a10 dip	N[KPNPOP
a10 done	YNPPMNOP
a10 door	WJOPPPPP
a10 dosa	PNPPPVMP
a10 doubanjiang	PJWPPPPP
a10 double	IUTPPPPP
a10 drained	OI]PLPPP
a10 drank	KVMPRPPP
a10 dried	ITTPMQRP
a10 drink	KVPNUOOO
a10 drinking	WMOPMPPP
a10 drip	ORPPPPPP
a10 dry	PSNPROPP
a10 dumpling	KSNOSSOO
a10 each	XLNOOSOO
a10 ear	RSSOJPPO
a10 earl	NTPPTLOP
a10 eaten	NOUTIPRP
a10 eating	SMPPPMSP
a10 eggplant	OQSOOPPP
a10 ekadashi	KTPPMPTP
a10 email	VLPPPNPP
a10 end	NWNPPMPP
a10 energy	]HQPMMRO
a10 enoki	PLVPOPPP
a10 eye	\\HNPPNPP
a10 face	\\FOPPPPP
a10 fall	UKPPPPPP
a10 fast	XKPPPNPP
a10 fat	GPLO^PPP
a10 fever	XPIPOPPP
a10 filled	HRNOWQPQ
a10 fillet	KQOPQUOP
a10 filling	NOWPNPPP
a10 finger	LOOOOZOO
a10 finish	MOMPWPPP
a10 finished	TNNOQPPP
a10 first	ORPPOPPP
a10 fish	QKSPOSOO
a10 flat	XKOOQOOO
a10 flavored	JOTPTPPP
a10 flight	VMNPPOPP
a10 floss	MVQPRJPP
a10 fluffy	XPOPPIPP
a10 for	XKPNUNMO
a10 free	ZKMPPPPP
a10 fridge	\\MJPNPPP
a10 fried	JSSOQRPO
a10 frijole	LQTPPPPP
a10 from	ROPOTNOO
a10 frosted	IVPPPRPP
a10 frosty	KRPPRSPP
a10 frozen	LOPPUROP
a10 fruit	KMMP[SNP
a10 fry	JROPRVLQ
a10 full	SIPPUOPP
a10 galbi	XIPPPPPP
a10 garden	OVOPJQPP
a10 garlic	JVPONUPO
a10 gelato	UIPPQQPP
a10 ghee	LVMPNOUP
a10 gim	PQNPRUKP
a10 ginger	LRRPOPPP
a10 girl	TMPPOTMP
a10 glass	PSQPOONP
a10 goal	VOPPPLOP
a10 golden	WVNPMJPP
a10 gone	ZMOOPLPP
a10 good	SJUPNROP
a10 got	YLOOQITO
a10 grain	FVSPOSPP
a10 grape	ULOOPROO
a10 grapefruit	XLIPSQPP
a10 grass	OPVOLPPP
a10 greek	RSMPUJPP
a10 grey	MOOPRVOO
a10 grilled	WNQOMOOO
a10 ground	LTNPPSPP
a10 guinea	YHPPPPPP
a10 had	ZROOOJNO
a10 hair	[GPPPOPP
a10 half	PRQPLSNP
a10 halo	MOPPPTPP
a10 hashbrown	OSIOVOPP
a10 have	UKPPPLTP
a10 having	UOPPPLPP
a10 head	KOPPPVPP
a10 heart	KWNPPPPP
a10 her	VOOPPONP
a10 here	WOOPPLPP
a10 herring	WPPPPIPP
a10 hike	UOOPNOPP
a10 home	NXROLNOP
a10 homemade	JNHOeONO
a10 honey	NUROMQOO
a10 horseradish	PWJPPPPP
a10 hotcake	JWPPPOPP
a10 house	YKPPNNPP
a10 hr	ULPPPPPP
a10 hungover	UPPPPKPP
a10 i	XRMONNON
a10 icecream	OOSOROOO
a10 iced	KSMOUNSO
a10 icing	LJSPXPOP
a10 inch	GOPPRYPP
a10 inside	OG\\ONQPP
a10 instant	TLNPSPPP
a10 into	KOWOQPPP
a10 is	[OMOOKOO
a10 it	TRSNJPPO
a10 item	WKOOQLTP
a10 its	RRNONROO
a10 jam	UNROKQPO
a10 jerky	VLOPPPPP
a10 jiang	KRNPPUPP
a10 just	PRNPNROP
a10 kacang	PUSPIPPP
a10 kale	MSPPMQSO
a10 kaya	QMOPTOPP
a10 kcal	HOPPOMQ]
a10 ketchup	SMUPLPPP
a10 kettle	WOPPPKPP
a10 kidney	NMWPNPPP
a10 kiev	IWPPPPPP
a10 kind	ZKPPMOQP
a10 kitten	TLPPPPPP
a10 kiwi	OVRPJMSP
a10 kong	NVOPMPPP
a10 koppepan	PWPPPIPP
a10 ladoo	MRPPPSPP
a10 lady	QVOPKPPP
a10 lamb	UPLPOROP
a10 lane	XJQPNPPP
a10 lardon	IOXPPPPP
a10 latte	NTOOQSNO
a10 layer	HVTPOPPP
a10 leaf	UNNOQQOO
a10 lecture	UOOPNPPP
a10 left	SRQOKPOP
a10 lemon	OQNTQOOO
a10 lemonade	MLSPTPPP
a10 lentil	SOPPOKSP
a10 lettuce	QNVONOQP
a10 light	MPJOXRPP
a10 like	RJQOOUOO
a10 line	YJOOPPOP
a10 log	YHPPPOPP
a10 lol	\\JOKOQPP
a10 lowsugar	OMPPUPPP
a10 lunch	WNQOOIRQ
a10 machine	QUNPMPPP
a10 macro	PHUPTOPP
a10 made	QPMPUNPP
a10 mani	VITPNPPP
a10 marathon	VKPPPPPP
a10 margarine	MRNPTPPP
a10 margherita	OWPPPJPP
a10 marine	NWMPOPPP
a10 marmite	OROPPTMP
a10 martini	NLOPPXPP
a10 mash	PURPOKPP
a10 mask	XKNPPPPP
a10 mate	KOPPPVQP
a10 mayonnaise	KOYOQNPO
a10 me	]IOOOMPP
a10 meal	M[PPSHNO
a10 mean	YKQPPPKP
a10 meat	KLMO\\QOO
a10 medium	JPPOZQMO
a10 mei	SJNPUQPP
a10 melt	VMPPPMPP
a10 mi	UKOPPPPP
a10 milk	JQSNSQRN
a10 min	YMLPPOPP
a10 mini	FUNOTUPO
a10 mint	HXQOOPQO
a10 minus	VNTPOJPP
a10 mix	MNOPWSMP
a10 ml	KMPPPYPP
a10 mode	ZJOPNPPP
a10 more	VUNPMMMP
a10 mountain	JVRPOPPP
a10 muesli	ZMOPKOPP
a10 muffin	NQNPTOPO
a10 mum	SNPPRLQP
a10 muscat	NOOPOUQP
a10 mutton	QMTPMPPP
a10 my	URRONKOP
a10 naan	PTNPMUMP
a10 nail	WIPPPPPP
a10 napa	NMWPNPPP
a10 nasi	PQJPVPPP
a10 new	VMOPPNPP
a10 next	ULOPPPPP
a10 night	XLSPMLOQ
a10 no	TNTORHSO
a10 nonfat	JYLPSOPP
a10 noon	OTOPLROP
a10 not	MNPPTNRP
a10 nugget	WNOPOOMP
a10 nut	OQKOUROO
a10 o	OUMPNLVP
a10 oat	KROOTQOO
a10 off	TLNOQTOO
a10 oj	MWMPOPPP
a10 okra	NVPPLPPP
a10 old	WOPOOMOO
a10 olive	RPTOIRQO
a10 omelette	SVOPQHOP
a10 onigirazu	PKPPVPPP
a10 onigiri	IYNPPQPP
a10 onion	MKUOQTPO
a10 oolong	KWOPQSLP
a10 open	VOPPPKPP
a10 orange	SPSOLQOO
a10 out	TNNONSPO
a10 oven	ZQNPOJOP
a10 over	NLWOMSQO
a10 oyster	NWLPOQOP
a10 pack	MPPPRTOP
a10 pad	QMOPRNSP
a10 pain	UPPPPKPP
a10 panini	NJLP\\PPP
a10 papadum	PSIPUQOP
a10 parking	WPPPPJPP
a10 parmesan	SRLPPPPP
a10 parotta	KUPPPQPP
a10 parsley	NYMPLPPP
a10 parsnip	QUKPPPPP
a10 pasta	KTMPTOQP
a10 paste	PQVOKPOO
a10 pastry	KRTPNQPP
a10 patty	IWPPQRNP
a10 pav	ONSOPQPP
a10 payday	UOSOMMPP
a10 peach	PULOORQO
a10 pepper	PLVPMQQP
a10 pepperoni	MTOPOROP
a10 pesto	KWQPPMQP
a10 photo	ZIPPPNPP
a10 pickle	SSQOLPNO
a10 pie	UMSPQMMP
a10 piece	JNQOQVQO
a10 pilate	TNTPLPPP
a10 pinto	NNZPLPOP
a10 pita	PKOPWQPP
a10 plain	NLSPNTPP
a10 plan	XLPPPLPP
a10 plane	VKPPPPOP
a10 plantain	NXNPMPPP
a10 plate	ISQPLRUP
a10 platter	JSPPTPPP
a10 pm	OUPOMOQO
a10 poha	WIPPPPPP
a10 point	XPNPMMPP
a10 pop	IPVPQQPP
a10 popcorn	OPPPPSPO
a10 poppy	PPKPUPPP
a10 por	VJPPPPPP
a10 poriyal	PVPPJPPP
a10 pot	TKPPPPPP
a10 powder	QQLPVNOO
a10 prebiotic	POKPVPPP
a10 precooked	OKNPXPPP
a10 prep	QTPPKPPP
a10 pressed	KPPPQUPP
a10 pretzel	RTMPRMOP
a10 problem	ZFPPPPPP
a10 prosciutto	HWRPOQPP
a10 puerto	INIPaPPP
a10 pumpkin	QKSOQROP
a10 puppy	MOPPPUOP
a10 puri	MPMPQVPP
a10 quesadilla	LPMPSTPP
a10 ragu	NNTPRPPP
a10 rain	TQNPOOOP
a10 rajma	VNPPPMPP
a10 ran	XIPPPPPP
a10 ranch	MZLPMPPP
a10 raohe	PJWPPPPP
a10 raspberry	RVJPNPPP
a10 raw	KPRPSQOP
a10 red	MPSPNUMP
a10 regular	KOSPSPPP
a10 repeat	WIPPPPPP
a10 rest	POOOOOVN
a10 revived	POVPLOPP
a10 rican	KMOPZPPP
a10 rice	PQUORPLM
a10 ricotta	TOLPORPP
a10 ride	VPPPPJPP
a10 ripe	MMMPQXPO
a10 road	VKOPPQPP
a10 roll	GPPOWTPO
a10 rolled	MNSPMUPP
a10 room	OWNPNOPP
a10 root	MVRPQJPP
a10 rose	QVNPLPPP
a10 roti	RLLPUULP
a10 round	WKRPOOOO
a10 rs	MOOPONYO
a10 run	VNSPMLPP
a10 rye	OUTPJPPP
a10 sabrina	UNNOPPPP
a10 sabzi	MQTPNPPP
a10 sad	KPPPPUPP
a10 sago	MTPPPPPP
a10 sagu	PPOPQKVP
a10 said	UNOOOPPP
a10 salad	PTKOPQQO
a10 salt	LQQPTNPP
a10 saltine	SKOPVONP
a10 sam	XMPPPKPP
a10 sambar	RVPPHPPP
a10 samosa	WIPPPQPP
a10 sandwich	LPNOZPNO
a10 sauerkraut	KPPPPVPP
a10 sausage	PJTOOVNO
a10 say	ZGPPPPPP
a10 sayur	PMTPPPPP
a10 scallion	LP\\OLOOP
a10 scrambled	TMKPTPPP
a10 seafood	TKNPUPOP
a10 seaweed	PRQPNPOP
a10 seed	KSQPNQSO
a10 serve	UOMPOPOP
a10 served	UIOPPSPP
a10 session	VMPPPMPP
a10 set	UOOPSKPP
a10 shake	JOQPTTPO
a10 shallot	XOQPOJPP
a10 shankarpali	OSNPOPPP
a10 shaped	UPPPPLPP
a10 shaved	VIQPPPPP
a10 shawarma	LSOPPSPP
a10 shift	ZJPPPLPP
a10 shiro	NVNPNPPP
a10 shop	XMPPNNOP
a10 shortbread	IWPPPPPP
a10 shot	KRNPRTPP
a10 shredded	VKQOPOPP
a10 shrimp	MRUOMROO
a10 side	MTKPPTPP
a10 simmered	LSTPMROP
a10 since	SOPPPNPP
a10 size	INRPQOWP
a10 sized	IPPPPTSP
a10 skinless	NSNPVKPP
a10 skinon	IMMP_PPP
a10 skirt	TPPPPLPP
a10 sky	YIPPOPPP
a10 skyr	TMPPPLUP
a10 slaw	KUUPOONP
a10 sleep	ZNPPOJPO
a10 slice	LNMPSSTO
a10 sliced	NPUPMPPP
a10 small	KTTORNPO
a10 smoothy	FUNPWQPP
a10 sober	VNPPPNPP
a10 some	OORONPSO
a10 sorry	UQPPOLOP
a10 soup	SWLOPKRO
a10 sparkling	LXOPMORP
a10 spear	ROOOOTOO
a10 spearmint	PWPPPJPP
a10 special	KPPPVPPP
a10 spicy	HTXPOOPO
a10 spinach	NSSOIQSO
a10 sponge	NNSPNTPP
a10 spread	LXMPOQOP
a10 squash	JPVOPRPO
a10 sriracha	OYMPKQPP
a10 st	YKOOQOOO
a10 star	VQOONMQO
a10 step	XMOPPNOO
a10 strawberry	NQTONROO
a10 stuck	SMPPPQPP
a10 style	PNGO]POO
a10 sub	PSPPUJOP
a10 sugar	NTSONPNP
a10 sugarfree	LPJPYQQP
a10 sundae	NWNPNPPP
a10 sunny	OJUPPQPP
a10 supper	UROPOKPP
a10 sweet	QSQOIQSO
a10 swiss	TKWPOLPP
a10 tabouli	NPUPMQPP
a10 taco	PJLPVUPP
a10 tam	LLOPPYPP
a10 tamagoyaki	UHQPQPPP
a10 tang	JTWPMOOP
a10 tartare	OOUPMOQP
a10 tea	OUKOTNQP
a10 teh	MSLPTPPP
a10 temperature	KPUPPPPP
a10 teriyaki	IUUPMPPP
a10 texa	NUPPLRPP
a10 th	\\FOPPPPP
a10 thali	MWNPOPPP
a10 they	ZNPPPJPP
a10 thi	XMQOPLOO
a10 thick	OOTPPPOP
a10 thigh	RQLPQRPP
a10 thin	JORPSRQP
a10 thing	SOTPLNPP
a10 thousand	PJVPPPPP
a10 threeinone	JXOPPNPP
a10 through	YNPPLOPP
a10 till	XOOPOLOP
a10 tiny	HRPPPWPP
a10 to	WPOONOPO
a10 toast	TOMORROO
a10 today	]OOOOIOO
a10 tofu	SSQOPIQO
a10 together	QUPPKPPP
a10 toned	KOPPPXOP
a10 tonic	JTOPSPPP
a10 tonight	UMPPOOPP
a10 top	QWIOOROO
a10 topped	JQRPQSPP
a10 tortilla	OLQONZMO
a10 tour	VOPPPJPP
a10 treat	XPNPMOOP
a10 trimming	OPNPSPPP
a10 trout	NPPPPTOP
a10 truffle	JVPPPQPP
a10 twin	IWPPPPPP
a10 ugh	VLPPPPPP
a10 um	JTOPPTPP
a10 unsweetened	ONKPXPOP
a10 up	OWLOOPPP
a10 us	VKPPPPPP
a10 used	VPPPPPKP
a10 usual	NUSOKPPP
a10 valley	JPPPPURP
a10 vanilla	LPPPSTNP
a10 vegetable	QNOOXMOO
a10 vera	NPWPLPPP
a10 verde	OVMPMQPP
a10 vide	PJTPRPPP
a10 vitamin	JSOPSPPP
a10 vodka	NTLPRQOP
a10 wafer	VNNPOPOP
a10 wait	^OLOQLKP
a10 wakame	PSJPPTPP
a10 walk	YLPPPNOO
a10 walnut	LNXPOPPP
a10 was	SONNVMPO
a10 we	\\JNPQLPP
a10 weekend	YIPPOPPP
a10 well	UTPPPHPP
a10 were	TSOPNJRP
a10 wheat	PVKPQOQP
a10 which	GPJNeNNO
a10 white	LOROVPOO
a10 whole	SKUOMSNO
a10 wholemeal	QFPP[OPP
a10 wine	QVQPMNNP
a10 without	LQROOOSP
a10 won	TNSOMPPP
a10 work	WNOPNOOP
a10 worth	\\JOPLPPP
a10 wrap	TDNP[NPP
a10 yakult	OSNPOOSO
a10 yet	JPPPPVPP
a10 yogurt	NTRPOONO
a10 yolk	PKWPNPPP
a10 york	UKPPPPPP
a10 yorky	PMWPMPPP
a10 youtiao	ROKPUPPP
a10 zucchini	MSSOLPRO
a10 卤蛋	ONPPRMUO
a10 味	NOWPLPPP
a10 奶	OPOPPXJP
a10 完	WOOPLPPP
a10 杂粮饭	MTOPPPPP
a10 肉松	WOPPJPPP
a10 蒸蛋	NPVPLPPP
a10 蛋花汤	PKPPUPPP
a10 饺子	OUPPPLPP
a10 香	KUPPPPPP
a10 麻酱	NVNPNPPP
a10 바나나우유	MKOPZPPP
a10 빼고	UOOPNPPP
a10 상추	KRSPOPPP
a11 #01  cheese	MTPPPPPP
a11 #01  lemon	UKPPPPPP
a11 #01  nest	UNNPPPPP
a11 #01  pita	PNRPPPPP
a11 #01  roll	XLNPNPPP
a11 #01  t	WLNPOPPP
a11 #01  topping	MNVPOPPP
a11 #02  frozen	OMTPPPPP
a11 #02  mandu	PTLPPPPP
a11 #02  more	WKOPPPPP
a11 #02  pod	VJPPPPPP
a11 #02  rasher	TNOPOPPP
a11 #02  seed	WJPPPPPP
a11 #02  spicy	OQLPTPPP
a11 #02  sugar	PULPPPPP
a11 #02  t	VKPPPPPP
a11 #02  tender	LTPPPPPP
a11 #02  white	OPSPOPPP
a11 #02 - #01	SPPPPNPP
a11 #04  day	MPPPTPPP
a11 #04  iced	VPNPLPPP
a11 #exactg  coconut	PWJPPPPP
a11 #exactg  cup	OMPPPTPP
a11 #exactg  glass	OLPPPWPP
a11 #exactg  grilled	OLVPPPPP
a11 #exactg  kefir	PRNPPPPP
a11 #exactg  mug	ONPPPSPP
a11 #exactg  nonfat	PWJPOPPP
a11 #exactg  protein	VOMPOPPP
a11 #exactg  raw	PKVPPPPP
a11 #exactg  serving	ONPPPUPP
a11 #exactg  skinless	OOLVPPPP
a11 #exactg  slice	OMOPOTRP
a11 #exactg  sprinkle	NVPPOOOP
a11 #exactg  steamed	LJ[PPPPP
a11 #exactg  sugar	VOLPQPPP
a11 #exactg  whole	STRPPMJP
a11 #exactg of boiled	KVOPPPPP
a11 #exactg of buttery	VJPPPPPP
a11 #exactg of chewy	VJPPPPPP
a11 #exactg of cooked	JWOPPPPP
a11 #exactg of crispy	WKOPOPPP
a11 #exactg of golden	TLPPPPPP
a11 #exactg of homemade	KUPPPPPP
a11 #exactg of pepper	VKOPPPPP
a11 #exactg of raw	OTOPOPPP
a11 #exactg of tangy	SMPPPPPP
a11 #exactg of warm	VJPPPPPP
a11 #exactlb  steamed	UOLPPPPP
a11 #exactml  diet	PWIPPPPP
a11 #exactoz  can	UNOPMROO
a11 #unitcup  #05	UOPPPPPM
a11 #unitcup  almond	PTLPPPPP
a11 #unitcup  cooked	KL[POPPP
a11 #unitcup  cottage	PLTPPPPP
a11 #unitcup  dry	LLYPPPPP
a11 #unitpiece  spicy	MNVPOPPP
a11 #unitslice  baguette	PRNPPPPP
a11 #unittablespoon  olive	PLTPPPPP
a11 #unitteaspoon  butter	PRNPPPPP
a11 #unitteaspoon  olive	PTMPPPPP
a11 #w0half  egg	PJWPPPPP
a11 #w0half  rice	SOLPSPPP
a11 #w0half  roll	SMPPPPPP
a11 #w0half  strength	MOOPVPPP
a11 #w1  ripe	UNNPPPPP
a11 #w3  #w4	UNOOPOOP
a11 196  double	PNOPTPPP
a11 ^  #exactoz	MOPPPTOP
a11 ^  #w0a	LNPPPWPP
a11 ^  bottled	LTPPPPPP
a11 ^  bourke	KUPPPPPP
a11 ^  brandy	UKPPPPPP
a11 ^  broccoli	JVPPPPPP
a11 ^  burrito	LTPPPPPP
a11 ^  cereal	KUPPPPPP
a11 ^  champagne	UKPPPPPP
a11 ^  combo	KVPPPPPP
a11 ^  crispy	JXPPPPPP
a11 ^  curry	KUPPPPPP
a11 ^  dabba	ULPPPPPP
a11 ^  day	TLPPPPPP
a11 ^  dessert	TLPPPPPP
a11 ^  dinner	VKPPPOPP
a11 ^  fish	MTPPPPPP
a11 ^  french	MTPPPOPP
a11 ^  fry	KUPPPPPP
a11 ^  full	JVPPPPPP
a11 ^  girl	ULPPPPPP
a11 ^  grande	NOPPPTPP
a11 ^  ground	KWOPPPPP
a11 ^  gs	JVPPPPPP
a11 ^  herring	KUPPPPPP
a11 ^  italian	LTPPPPPP
a11 ^  juice	LUPPPPPP
a11 ^  kind	LUPPPPPP
a11 ^  leftover	TLPPPPPP
a11 ^  meal	ROPPPOPP
a11 ^  medium	MOPPPUPP
a11 ^  merguez	MSPPPPPP
a11 ^  new	ULPPPPPP
a11 ^  noodle	IWPPPPPP
a11 ^  office	UKPPPPPP
a11 ^  omad	SMPPPPPP
a11 ^  packed	TLPPPPPP
a11 ^  pad	MSPPPPPP
a11 ^  payday	SMPPPPPP
a11 ^  picnic	RNPPPPPP
a11 ^  potato	KUPPPPPP
a11 ^  ramen	JVPPPPPP
a11 ^  raw	MUOPPOPP
a11 ^  regular	OMPPPTPP
a11 ^  roasted	JWPPPPPP
a11 ^  sage	TLPPPPPP
a11 ^  sahur	SMPPPPPP
a11 ^  sandwich	LTPPPPPP
a11 ^  sashimi	LTPPPPPP
a11 ^  scooped	MTPPPPPP
a11 ^  short	VKPPPPPP
a11 ^  smoked	MUPPPOPP
a11 ^  soft	MTPPPPPP
a11 ^  soup	KUPPPPPP
a11 ^  sour	ULPPPPPP
a11 ^  steak	KUPPPPPP
a11 ^  subway	MUPPPOPP
a11 ^  sushiro	TLPPPPPP
a11 ^  tea	]CPPPPPP
a11 ^  tomato	LTPPPPPP
a11 ^  uni	RNPPPPPP
a11 ^  vegetarian	LUPPPPPP
a11 ^  warm	IWPPPPPP
a11 ^  yuanyang	PMSPPPPP
a11 ^  夜	TLPPPPPP
a11 ^ \$ #02	SPPPPMPP
a11 ^ \$ #03	VOPPPKPP
a11 a  black	LWNPPPPP
a11 a  blob	SNPPPPPP
a11 a  crackling	TLPPPPPP
a11 a  crisp	UMPPPPPP
a11 a  deep	WIPPPPPP
a11 a  everything	NMOPVPPP
a11 a  extra	WLNPPPPP
a11 a  free	VJPPPPPP
a11 a  full	ULPPPPPP
a11 a  juicy	TNNPPPPP
a11 a  latte	ULPPPPPP
a11 a  nonfat	OROPPPPP
a11 a  orange	KXNPPPPP
a11 a  peach	PVKPPPPP
a11 a  poached	OWJPPPPP
a11 a  potato	PMQPSPPP
a11 a  rice	VNNPOPPP
a11 a  second	VLOPOPPP
a11 a  sizzling	SMPPPPPP
a11 a  sweet	PULPPPPP
a11 a  toasted	KSSPPPPP
a11 a  warm	WLOPOPPP
a11 about  #03	KPPPPUPP
a11 about  #04	IPPPPSTP
a11 about  #w4	MOOPPRTO
a11 actually  #w2	MPPPPPSP
a11 added  a	KPPPPVPP
a11 added  bacon	LYMNPPPP
a11 after  #w2	VPOPPPLP
a11 almond  #03	NPPPONVP
a11 almond  milk	NMIO\`ONO
a11 anyway  #01	NPPPPSPP
a11 apple  cinnamon	OKOPVPPP
a11 apple , sliced	WOKPOPPP
a11 approx  energy	OPPPPPNT
a11 apricot  #w0half	OPPPWPLO
a11 around  #w3	WOOOPPMO
a11 at  #02	ZPPPPJMP
a11 at  #03	VPOPPNNP
a11 at  #w0half	VPOPPONO
a11 ate  #01	KPPPPRTP
a11 ate  #02	IPPPPQWP
a11 ate  #03	LPPPPQSP
a11 ate  #w0three	OPPPPOYK
a11 ate  #w0two	PPPPPPQQ
a11 ate  #w1	KPPPPQTP
a11 aunitbite of tomato	WJPPPPPP
a11 aunitbowl of tomato	OTMPPPPP
a11 aunitcup of chilled	WLOPPPPP
a11 aunitcup of fluffy	ROOPPPPP
a11 aunitcup of oat	OMUPPPPP
a11 aunitsqueeze of lime	PVKPPPPP
a11 avalakki with peanut	PNSPOPPP
a11 avocado  bagel	PKPPVPPP
a11 avocado  salad	PLPPTPPP
a11 b  #02	SPPPPNOP
a11 bacon  #02	OPPPPKVP
a11 bacon  avocado	PKPPVPPP
a11 bacon  cheddar	POOPSPPP
a11 bacon  english	PTOPMPPP
a11 bad  apple	UNOOPPPP
a11 bagel  scooped	MNXPMPPP
a11 bajji  #02	PPPPPMTP
a11 baked  by	MPPPSPPP
a11 banana  oat	PKPPUPPP
a11 bar  peanut	POTPMPPP
a11 barli  iced	NPMPVPPP
a11 bean  #02	PPPPPTLP
a11 bean  patty	PPNPRPPP
a11 bean , no	MPPPTPPP
a11 bean , rice	PWJPPPPP
a11 beef  yolk	OPUPLPPP
a11 beef or pork	PPKPUPPP
a11 beer  battered	PNLPVPPP
a11 big  cheese	ULPPPPPP
a11 blood  orange	OONPUPPP
a11 bought  a	RPPPPOPP
a11 bowl  rice	PPUPKPPP
a11 bread  butter	PZOPGPPP
a11 bread with butter	PKVPPPPP
a11 breast , a	LPPPPVOP
a11 breast , coated	OPMPTPPP
a11 breast , skinon	OPIPXPPP
a11 brisket  rice	PKPPUPPP
a11 buckwheat  noodle	PPJPVPPP
a11 buldak  #02	PPPPVOLP
a11 bun , small	OPOPWPLP
a11 bun with butter	PRNPRPPP
a11 burger  no	WPNPMPOP
a11 burger with the lot	PNJPYPPP
a11 butter  #02	NPPPVOMP
a11 candy  grape	PMNPUPPP
a11 carrot , canned	PPLPTPPP
a11 cashew  stirfry	PMPPSPPP
a11 celebrated with a	JPPPPVPP
a11 chai  #02	PPPPPSMP
a11 chapati  #02	OPPPOMUP
a11 cheese  filled	IPPPXPPP
a11 cheese  flavored	JPPPVPPP
a11 cheese  slice	PPPPXPIP
a11 cheese on toast	ONMPXPOO
a11 cheeseburger  meal	KPOPVPPP
a11 cherry  vanilla	OPMPTPPP
a11 chicken  #unitpiece	PPPPPIXP
a11 chicken  avocado	PHUPTPPP
a11 chicken  baked	PUNPNPPP
a11 chicken  breast	OOMPWPPP
a11 chicken  clear	NNPPUPPP
a11 chicken  cooked	TPLPPPPP
a11 chicken  curry	PKRPTPPP
a11 chicken  dinner	HPPPXPPP
a11 chicken  drumstick	POMPTPPP
a11 chicken  flatbread	PKPPUPPP
a11 chicken  leg	NMNPWPPP
a11 chicken  pad	PLOPUPPP
a11 chicken  roti	PVOPJPPP
a11 chicken  skinless	OPOWLPPP
a11 chicken  teriyaki	NMNPXPPP
a11 chicken  thigh	PNJPYPPP
a11 chicken  vegetable	PKPPUPPP
a11 chicken and sweet	PVPPJPPP
a11 chip  handful	PPPPNNTP
a11 chip and gravy	PTPPMPPP
a11 chocolate  sea	POJPWPPP
a11 cinnamon  sugar	PPLPUPPP
a11 coconut  curry	PNKPWPPP
a11 coconut  rice	POMPTPPP
a11 coffee  drink	JOOPYPPP
a11 coffee  milk	PUPPKPPP
a11 coffee with cream	OXKPNPPP
a11 coke and a	VPPPPKPP
a11 cold  turkey	SMOORPPP
a11 cooky , reducedfat	PPNPRPPP
a11 corn  salsa	PPJPVPPP
a11 corn , cooked	PPMPTPPP
a11 cracker  #03	MOPPOOVP
a11 cracker  pack	NONPXPLP
a11 cracker and cheese	PSPPMPPP
a11 crazy  feta	PPJPVPPP
a11 cream  tea	PTPPLPPP
a11 cream and onion	PLMPWPPP
a11 cream of wheat	ONLPWPPP
a11 crepe with nutella	PMTPOPPP
a11 curd  rice	PLOPUPPP
a11 curry  beef	POJPWPPP
a11 curry  leaf	ONOPVOPO
a11 dakgalbi with cheese	PUOPMPPP
a11 dal  #02	NPPPPXKP
a11 dal  chicken	PXMPKPPP
a11 dark  roasted	PNNPTPPP
a11 day  #01	TPPPPMPP
a11 day  #02	[OPPPJMP
a11 day  #03	UOPPPMPP
a11 day  #04	RPPPPOOP
a11 daz  green	PMPPTPPP
a11 didnt  touch	VPPPOLOP
a11 dosa  #02	OPPPPLUP
a11 double  no	KPWPNPPP
a11 dressing  #unitcup	OPOPORMT
a11 drumstick  sambar	PKPPUPPP
a11 duck  egg	PNKPWPPP
a11 dumpling  #03	LPPPONVP
a11 eating  a	LPPPPTPP
a11 egg  #exactg	PPPPPUKP
a11 egg  #unitslice	PPPPPULP
a11 egg  cheese	PJSPSPPP
a11 egg  drop	OOPPVONP
a11 egg  fried	LNRPUPPP
a11 egg  gravy	POHPYPPP
a11 egg  thick	ORUPLOOO
a11 egg  white	OOKPWPPP
a11 egg  yolk	NPKPWPPP
a11 egg , cheese	PTLPQPPP
a11 egg , pepper	PNRPPPPP
a11 egg on toast	OMNPVPPP
a11 eggplant  rice	PONPSPPP
a11 enjoyed  #exactg	MPPPPTOP
a11 enjoyed  a	JPPPPVPP
a11 extra  #w2	OJPPPYNP
a11 extra  butter	LYNOOPPP
a11 extra  cheese	MWMNPPPP
a11 extra  egg	J\\MNOPPP
a11 extra  firm	PMNPVPPP
a11 extra  fried	PWKPNPPP
a11 extra  hot	SNKOVPPP
a11 extra  tau	OVNOOPPP
a11 fage  nonfat	NOOPUPPP
a11 fan with bamboo	PUKPPPPP
a11 fat  added	LOOPVPPP
a11 fig  jam	PLOPUPPP
a11 filled with cream	PNSPPPPP
a11 filled with egg	PLUPPPPP
a11 filled with vegetable	PPLPTPPP
a11 finish the broth	JPOXPPPP
a11 fish  rice	PLPPTPPP
a11 fish , papadum	PKVPPPPP
a11 fish and chip	RMOPSPPP
a11 for  tea	XJOOPPPP
a11 fried  rice	PLLPYPPP
a11 from  #02	LPOPPWNP
a11 from  a	VPPPPMOP
a11 frozen  #w1	WPOPPOKP
a11 frozen  mango	PPMPSPPP
a11 fry  energy	PPPPOPOR
a11 fry , fresh	OPKPVPPP
a11 garlic  rice	PMLPWPPP
a11 glenfiddich  #03	MPPPTPPP
a11 gnocchi  #exactg	TPPPPPLP
a11 go  banana	VKPPPPPP
a11 go  chocolate	PMZPJPPP
a11 got  #02	KPPPPSSP
a11 got  nacho	KUPPPPPP
a11 grape  green	PNXPKPPP
a11 grapefruit  soda	PPLPTPPP
a11 grilled  pork	PPKPUPPP
a11 grit , madewith water	POMPUPPP
a11 guo  spicy	KOXPNPPP
a11 had  #02	LPPPPNST
a11 had  #03	KPPPPPUP
a11 had  #exactg	LPPPPVPO
a11 had  #unitportion	PPPPPPLT
a11 had  #w0half	NPOOPNXN
a11 had  aunitcup	WPPPPJPP
a11 had  doughnut	UKPPPPPP
a11 had  fish	LUPPPPPP
a11 had  kimchi	PTMPPPPP
a11 harissa  chicken	POJPVPPP
a11 home the bacon	VLOOPPPP
a11 honey  roasted	ONNPUPPP
a11 honey  soy	PLOPUPPP
a11 horoyoi  peach	PNUPMPPP
a11 hot  water	QOOPQPPP
a11 hummus and roasted	PLOPUPPP
a11 iced  large	PPNPOPVM
a11 icing on the cake	VNOPNPPP
a11 idli  #02	OPPPOMTP
a11 instant , black	PPLPUPPP
a11 its  apple	UNMPPPPP
a11 jagariko  salad	PPVPJPPP
a11 jam , #exactg	OPPPPOUM
a11 jan  #02	TPPPPPLP
a11 jelly  energy	KPSPSPPP
a11 jerry  cooky	POMPUPPP
a11 juice  freshly	UPMPNPPP
a11 just  #01	LPPPPRSP
a11 just  #w1	OPPPPPSP
a11 kadhi  chawal	POPPQPPP
a11 kadhi  rice	PXOPIPPP
a11 kimchi  broth	PPKPVPPP
a11 kopi  gao	PPSPMPPP
a11 kopi  lowsugar	OPJPXPPP
a11 kraft  mac	OLNPXPPP
a11 kueh  dry	MOWPMPPP
a11 lasagna with meat	PPLPTPPP
a11 later  a	MPPPPTPP
a11 latte and a	TPPPONPP
a11 latte with nonfat	POTPNPPP
a11 left  #w0three	WPOPPNNO
a11 leftover  chicken	JWPPOPPP
a11 leftover  rice	SLSPNPPP
a11 lemon  lime	PLMPXPPP
a11 lemongrass  beef	PPJPWPPP
a11 level  #02	SOOOVNLO
a11 like  #03	JPPPPRQS
a11 like  #04	KPPPPPUP
a11 like  a	ZPPPPEQP
a11 like  pea	SNPPPPPP
a11 lime  rice	PPIPWPPP
a11 log  a	KPPPPUPP
a11 lowsalt , cooked	OPLPVPPP
a11 lowsugar , madewith water	PPNPRPPP
a11 lunch  energy	OPPPPOPS
a11 m and ms	OOOPUOPP
a11 mac and cheese	PIPPYPPP
a11 mackerel  #w0half	OPLPPWOP
a11 mango  greek	PKPPUPPP
a11 mayonnaise on a	KPPPNXPP
a11 meatball  hot	OOLPVPPP
a11 mee  dry	PPTPLPPP
a11 mein , with pork	PPJPVPPP
a11 milk  #05	KOTPOPSP
a11 milk  #exactml	PPPPOMVO
a11 milk  protein	MPPPTPPP
a11 milk  sugar	PSPPMPPP
a11 milk  tea	PKMPYPPP
a11 milk , reducedfat	PPWPJPPP
a11 milk , unsweetened	NPVPLPPP
a11 milk and a	LOPPOWOP
a11 mint  mayonnaise	POJPWPPP
a11 morning  tea	ULPPPPPP
a11 mushroom  #exactg	PPPPPQKT
a11 my  plate	VPPPPNLP
a11 my  tea	JWOPPPPP
a11 no  #01	QPPOVNMP
a11 no  added	MPOQTPPP
a11 no  drink	UPPLOPPP
a11 no  shell	MPPSPPPP
a11 no _ 要	TPONPPPP
a11 noodle  #unitbowl	PPPPPMSP
a11 noodle  #w0half	PPOPOLVP
a11 noodle  broth	PNUPMPPP
a11 noodle  salad	PKNPWPPP
a11 noodle  stirfry	RMMPSPPP
a11 noodle with egg	PVLPOPPP
a11 noodle with frozen	PVMPOPPP
a11 noodle with miso	PSMPPPPP
a11 oat  soaked	WOKPNPPP
a11 oat and honey	PLPPTPPP
a11 olive  oil	ONMPVPPP
a11 omelette , with cheese	PMNPUPPP
a11 omelette with spinach	PUMPOPPP
a11 onigiri  #02	KOPPPOWP
a11 oolong  sugarfree	OPTONPPP
a11 over  a	KPPPPVPP
a11 papajohn  cheese	PPVPJPPP
a11 papaya  lime	PTQPKPPP
a11 parmesan  dressing	PPSPMPPP
a11 pasta , with tomato	PNNPUPPP
a11 pastrami on rye	NLLP[PPP
a11 pepper  mayonnaise	POTPNPPP
a11 pickled  carrot	POOPSPPP
a11 pickled  green	PPNPSPPP
a11 pie  flavored	WPOPKPPP
a11 pie with carrot	PUKPPPPP
a11 pig in blanket	MONPWPPP
a11 pilau  rice	PMOPTPPP
a11 pizza with cheese	PMNPUPPP
a11 pizza with garlic	PULPOPPP
a11 pizza with mushroom	PKUPPPPP
a11 pok  dry	PPUPKPPP
a11 pork  sauce	PPMPSPPP
a11 pork , battered	PPMPSPPP
a11 pork and cabbage	PPMPSPPP
a11 pot  pork	PMXPLPPP
a11 potato  green	PVPPKPPP
a11 potato with butter	OTOPMPPP
a11 potato with tuna	O[IOOOOO
a11 potpy with a	VPPPPJPP
a11 prepared  a	LPPPPTPP
a11 protein  #exactg	SPPPTMMO
a11 pumpkin  rice	PKPPUPPP
a11 ramen with extra	LUOPPPPP
a11 raw  weight	WPPPJPPP
a11 red  cabbage	POMPTPPP
a11 reducedfat  hummus	PMPPSPPP
a11 rib  rice	PJNPYPPP
a11 rice  #02	PPPPPWJP
a11 rice  #unitbowl	OPPPPI\\M
a11 rice  #w0half	OOUPNMTN
a11 rice  black	PTMPOPPP
a11 rice  brown	MLYPOPPP
a11 rice  cake	OKMPYPPP
a11 rice  chicken	PQVPJPPP
a11 rice  energy	PPOPOPMV
a11 rice  milk	PLMPXPPP
a11 rice  noodle	PMHP\\PPP
a11 rice  paper	KOMPZPPP
a11 rice  skinless	MOMXOPPP
a11 rice  small	OPOPONXM
a11 rice  sweet	ONVPNPPP
a11 rice , cheese	PMNPUPPP
a11 rice and sambal	PKUPPPPP
a11 roll  cabbage	PLOPUPPP
a11 roll  mini	NPXPNPLP
a11 roll  up	KPPPVPPP
a11 roll and #02	UPPPPKPP
a11 root  beer	PPMPTPPP
a11 rose  syrup	PPKPVPPP
a11 sage  butter	ONLPVPPP
a11 salad  #01	SPPPPSKP
a11 salad  pita	PWPPJPPP
a11 salad  romaine	OOUPMPPP
a11 salad , madewith creamy	OOOPTPPP
a11 salad , madewith italian	PPJPVPPP
a11 salad madewith mayonnaise	PPSPMPPP
a11 salad with a	UPPPPLPP
a11 salad with bacon	POKPVPPP
a11 salad with cheese	PPLPUPPP
a11 salad with vinaigrette	OWMPMPPP
a11 salmon  cucumber	PJRPUPPP
a11 sandwich  grilled	OLWPOPPP
a11 sandwich  meal	LPOPUPPP
a11 sandwich  strawberry	ONUPNPPP
a11 sardine on toast	OKOPWPPP
a11 sauce  #unitslice	PPPPPRIU
a11 sausage  pepper	OTPPMPPP
a11 scampi and chip	PMPPTPPP
a11 second  banana	SMPPPPPP
a11 set  a	NPPPXLOP
a11 set  meal	LPOPUPPP
a11 shortbread  finger	NPOPVPOO
a11 siakap  #w2	OOPPUOOP
a11 since  sliced	UOMPPPPP
a11 single  scoop	MPPPPOUP
a11 slow  cooked	SPJPTPPP
a11 soft  tofu	PPOPQPPP
a11 soreen  pack	OPPPVPKP
a11 sour  grape	WKOOOPPP
a11 sour  pork	NOKPXPPP
a11 soy  dressing	PPLPTPPP
a11 spice  level	QPMPUPOP
a11 stall  #04	VOOPOPMP
a11 steamed or boiled	OPMPTPPP
a11 stirfry  broccoli	PPUPKPPP
a11 stole  #02	KPPPPUPP
a11 strawberry  lemon	POMPUPPP
a11 stuffing , baked	PPLPUPPP
a11 subway  sixinch	PPPPVOLP
a11 such  a	VPPPPKPP
a11 sugarfree  hot	OPVPKPPP
a11 sugarfree  iced	OPXMMPPP
a11 sugarfree  vanilla	PPLPTPPP
a11 super  bowl	VOPPNNOO
a11 super  green	POLPUPPP
a11 sweet  vermouth	NONPTPPP
a11 sweet and salty	NOLPXPPP
a11 sweetened with sugar	PKNPXPPP
a11 table  #03	UPPPPLPP
a11 taco  #02	NPPPLNXP
a11 taco , with bean	POOPSPPP
a11 tea  #02	TPOPORLP
a11 tea  brewed	VPLPNPPP
a11 tea  energy	PPVPOPKP
a11 tea  halfsugar	NOTPOPPP
a11 tea  leaf	TOOPPPNP
a11 tea  lemonade	POLPVPPP
a11 tea  no	VPNPNPPP
a11 tea  nonfat	MOXPLPPP
a11 tea  sugarfree	NNZNLPPP
a11 tea with milk	NXMPNPPP
a11 texa  barbecue	OPLPUPPP
a11 that  #w1	VPPPPNMP
a11 thick  white	PPJPVPPP
a11 thigh , skinless	OONNUPPP
a11 to  asize	MPPPPTPP
a11 toast with avocado	PTMPPPPP
a11 toasted with butter	PSMPPPPP
a11 tokyo  lobster	PMMPVPPP
a11 tomato  bagel	PUPPKPPP
a11 tomato  broth	PPKPVPPP
a11 tomato  mayonnaise	POWPJPPP
a11 tomato and egg	PKPPVPPP
a11 took  #w1	MPPPPOUP
a11 topped with a	NPPPPRPP
a11 tortilla  #exactg	PPPPPWJP
a11 tuna  rice	PURPIPPP
a11 tuna in springwater	OONPUPPP
a11 uh  a	LPPPPUPP
a11 ultra  zero	OPMPTPPP
a11 waffle  peanut	PUMPNPPP
a11 waffle with strawberry	NUMPPPPP
a11 was  #exactg	IPPPPWRO
a11 was  #w2	OOOPPUOP
a11 was  asize	NOPPPTPP
a11 was  aunitbit	TPPPPMPP
a11 was  chicken	IVRPPPPP
a11 was  toast	TLPPPPPP
a11 wasabi  pea	PKPPUPPP
a11 water  chestnut	OOKPWPPP
a11 water  cracker	PMPPSPPP
a11 well  #w0half	NPPPPPTO
a11 white , cooked	PPTPLPPP
a11 whopper  jr	NNOPVPPP
a11 wild  rice	OMOPVPPP
a11 wonton in soup	NNTPPPPP
a11 yakult  #05	LOPPWPNP
a11 yogurt  #02	QPPPOUKP
a11 yogurt  #exactg	OPPPOKXP
a11 yogurt  banana	PZMPJPPP
a11 yogurt  covered	LPPPUPPP
a11 yogurt  energy	RPPPLPTP
a11 zero  lemon	POUPLPPP
a11 叉烧饭  #w0half	PPUPPNNP
a11 排骨便当  rice	PLUPOPPP
a11 烩  rice	PLOPUPPP
a11 要  rice	MMOVPPPP
a11 食咗  item	LPPPPUPP
a11 鲜奶茶  sugarfree	PONTNPPP
a12 #0.02  k	LOPPOOPW
a12 #0.02  km	VOOOOPNO
a12 #0/001/4  avocado	PPOPOTOP
a12 #0/003/4  full	MSVPONNP
a12 #01  am	VPPPOMNP
a12 #01  apple	MPPPPXMP
a12 #01  boiled	PPPPPTLP
a12 #01  chocolate	LPPPPVOP
a12 #01  donne	LPPPPMWP
a12 #01  go	MOPPPVNP
a12 #01  hour	WPPPOPKP
a12 #01  kueh	OPPPPTNP
a12 #01  mantou	NPPPPTOP
a12 #01  otah	PPPPPVKP
a12 #01  pm	WOPPPLOP
a12 #01  roll	OOPPPFWU
a12 #01  roti	OPPPOWKP
a12 #01  samosa	PPPPPTMP
a12 #01  st	YOPPPHPP
a12 #01  yukimi	VPPPPJPP
a12 #01 : #01	TOPPPMPP
a12 #01 of my	WMPPPNNP
a12 #02  after	JOPPPVQP
a12 #02  bacon	PPPPPVLP
a12 #02  boiled	MOPPPXMP
a12 #02  chapati	OPPPOXJP
a12 #02  cheese	NZPPPJPP
a12 #02  clementine	MPPPPTPP
a12 #02  crab	PPPPPVKP
a12 #02  day	XPPPOLMP
a12 #02  egg	MXOPNRMP
a12 #02  energy	UPPPPLPP
a12 #02  euro	WPPPPLNP
a12 #02  falafel	NPOPOYKP
a12 #02  for	[OOPNMLO
a12 #02  fried	NPPPPWLP
a12 #02  good	KPPPPUPP
a12 #02  gyul	LPPPPTPP
a12 #02  hobnob	KPPPPUPP
a12 #02  hour	UPPPNOOP
a12 #02  hr	TPPPPNOP
a12 #02  hrs	WOPPONNP
a12 #02  hush	MOPPPUOP
a12 #02  ingredient	PVPPPJPP
a12 #02  k	PPPPPKPU
a12 #02  kiwi	IOPPPXPP
a12 #02  kueh	OPPPOVMP
a12 #02  latte	UPPPPKPP
a12 #02  mile	UOPPPNNP
a12 #02  min	VVOPOINP
a12 #02  minute	PPPPVOLP
a12 #02  nd	ZOPPPHOP
a12 #02  o	VPPPOLOP
a12 #02  pm	[OPPOLLP
a12 #02  potato	OPPPPWKP
a12 #02  puri	OPPPPWKP
a12 #02  rasher	OPPPPLVP
a12 #02  rd	VPPPPKPP
a12 #02  roll	PPPPPJWP
a12 #02  roti	OPPPOXJP
a12 #02  rotli	PPPPOUMP
a12 #02  ryvita	NPPPPTOP
a12 #02  salmon	MOPPNXNP
a12 #02  sausage	LOPPPYMP
a12 #02  siumai	OPPPPUNP
a12 #02  spicy	PPPPTQKP
a12 #02  star	UPPPPQKP
a12 #02  th	VPPPPLOP
a12 #02  toast	RPPPPSMP
a12 #02  tuna	LOPPPUPP
a12 #02  walnut	NOPPOXKP
a12 #02  white	NPPPPUNP
a12 #02  zucchini	LPOPPVPP
a12 #02size ^ ^	OOOPPOTP
a12 #03  #03	IWPPPNSP
a12 #03  am	WMPPOOOP
a12 #03  cereal	SPPPPMPP
a12 #03  dollar	SPPPPPNP
a12 #03  dpo	XOPPPMLP
a12 #03  f	VNPPPMPP
a12 #03  grain	OSPPRMOP
a12 #03  green	OUPPPKPP
a12 #03  gyoza	NOPPOXLP
a12 #03  hour	LVPPPNPP
a12 #03  hrs	YOPPOOLP
a12 #03  ish	XMPPOMPP
a12 #03  jelly	ONPPPSPP
a12 #03  k	\\NOOOKMO
a12 #03  kuai	UPPPPONP
a12 #03  pm	WOOPONOP
a12 #03  pork	NMOPOYNP
a12 #03  th	VTPPOIOP
a12 #03  week	TNPPPNPP
a12 #03 : #03	YOPPOMOP
a12 #03 : #04	WNPPONNP
a12 #04  almond	OMPPPUPP
a12 #04  bean	NVPPPMPP
a12 #04  cm	LPOPOPXP
a12 #04  dollar	UMPPPNPP
a12 #04  grain	LTPPROOP
a12 #04  h	VOPPPMNP
a12 #04  hour	OSPPPOPP
a12 #04  length	WMPPPMPP
a12 #04  min	YMOOONOO
a12 #04  nt	TNPPPOOP
a12 #04  week	WNOPONOP
a12 #04 : #04	TNPPPOPP
a12 #05  degree	KSWOONOO
a12 #05  ish	MOPPPOPU
a12 #exactg  chicken	NPPPOUOP
a12 #exactg  cooked	NPPPPIXR
a12 #exactg  down	VPPPPMMP
a12 #exactg  dry	MPPPOOWO
a12 #exactg  each	MPPPPOXM
a12 #exactg  milk	OPPPOMVP
a12 #exactg  oat	OPPPOYIO
a12 #exactg  pack	TPPPPPLP
a12 #exactg  protein	YPPPUKHO
a12 #exactg  raw	LPPPOPVO
a12 #exactg  rice	OPPPOXKP
a12 #exactg  serving	LPPPPUPP
a12 #exactg  sugar	YPPPRKKP
a12 #exactg  tomato	PPPPOQQP
a12 #exactg  total	OPPPPMPU
a12 #exactg ^ ^	NOOOQKRV
a12 #exactlb  tuna	VPPPPKPP
a12 #exactml  #02	LPPPPLYP
a12 #exactml  alpro	PPPPPUKP
a12 #exactml  milk	OPPPPUMP
a12 #exactml ^ ^	MOOPNNWS
a12 #exactoz ^ ^	OOOPONWN
a12 #unitbottle ^ ^	OPPPPNUN
a12 #unitbowl  blanched	PPPPPMSP
a12 #unitbowl  rice	POPPPYIP
a12 #unitcup  at	NPOPOOVO
a12 #unitcup  rice	ONOPP^FP
a12 #unitcup  sea	PVPPPJPP
a12 #unititem  corn	PPPPPUKP
a12 #unititem  egg	PPPPPTNP
a12 #unititem  yogurt	PPPPPMTP
a12 #unititem ^ ^	KOOPOO\\L
a12 #unititem _ 人	VPPPPPKP
a12 #unitpiece  #02	PPPPOMTP
a12 #unitpiece  spicy	MPPPNQUP
a12 #unitpiece of chicken	PPPPPTMP
a12 #unitserving ^ ^	NPPPOO[J
a12 #unitshot  espresso	PPIPPXPP
a12 #unitshot  iced	PUSPPKNP
a12 #unitside ^ ^	OPOPPYMM
a12 #unitsquare ^ ^	PPPPPPUM
a12 #unittablespoon ^ ^	OPPPPLYM
a12 #unitteaspoon ^ ^	OPPPPMXN
a12 #w0half  avocado	OOMPO\\KO
a12 #w0half  bagel	NOPPPTPP
a12 #w0half  banana	OONPOXNO
a12 #w0half  blushing	MNPPPVOP
a12 #w0half  croissant	OPOPOWMP
a12 #w0half  egg	OOLPPXOO
a12 #w0half  mango	OOOPPVMP
a12 #w0half  noodle	YOMPPLOP
a12 #w0half  price	VPOPPPLP
a12 #w0half  rice	MQYPOQJO
a12 #w0half  strength	NUUPPLMP
a12 #w0half  turkey	OPOPOWMO
a12 #w0quarter  chicken	PUPPPKPP
a12 #w0shared ^ ^	OPPPOPMV
a12 #w1  kiwi	NPPPPSPP
a12 #w1  point	MPPPPTPP
a12 #w1 _ 分	NPVPOOMP
a12 #w1 of the little	VPOPOONP
a12 #w1 with sausage	TPPPONOP
a12 #w2  cheese	NVPPPMPP
a12 #w2  colour	NXPPPJPP
a12 #w2  date	NOPPPSPP
a12 #w2  energy	MOPPPMPX
a12 #w2  fresh	NWPPPKPP
a12 #w2  frozen	OMPPPTPP
a12 #w2  ginger	ONPPPUOP
a12 #w2  kiwi	NOPPPSPP
a12 #w2  milk	OZPPOJOP
a12 #w2  pea	VOPPPKPP
a12 #w2  rassa	OOPPUOOP
a12 #w2  season	PSPPQLPP
a12 #w2 , no	TPPPPPMP
a12 #w2 _ 分	POVPMOQP
a12 #w3  #w4	XOOPMNNP
a12 #w3  oyster	MNPPPVPP
a12 #w3  past	TPPPOOOP
a12 #w3  treasure	NVPPPLPP
a12 #w3  vegetable	NUPPSLOP
a12 196  double	PJPVPPPP
a12 5  star	VKOPPPPP
a12 a  bacon	LPPPPTPP
a12 a  banana	NPPPOTPP
a12 a  black	JOPPOXPP
a12 a  brioch	MPPPOUPP
a12 a  bun	NPPPOUOP
a12 a  butter	NWPPPKPP
a12 a  caesar	LPPPPUPP
a12 a  candy	UPPPPLPP
a12 a  cappuccino	KPPPPVPP
a12 a  cheese	JOPPPYOP
a12 a  clementine	KPPPPVPP
a12 a  cone	NPPPPSPP
a12 a  cortado	LPPPPUPP
a12 a  crisp	JPPPPWPP
a12 a  decadent	KPPPPVPP
a12 a  digestive	JPPPPVPP
a12 a  double	MPPPPOPU
a12 a  english	TPPPOMPP
a12 a  fluffy	KPPPPUPP
a12 a  friend	UPPPPLOP
a12 a  full	JPPPPSSP
a12 a  grain	WPPPOJPP
a12 a  half	UPPPPKPP
a12 a  hour	VPPPPKPP
a12 a  iced	LPPPOVPP
a12 a  jam	UPPPPKPP
a12 a  kaiser	MPPPNUPP
a12 a  kitkat	KPPPPUPP
a12 a  kopi	LPPPPUPP
a12 a  light	UPPPPLPP
a12 a  mojito	LPPPPUPP
a12 a  net	LPPPPTPP
a12 a  nutshell	VPPPPKPP
a12 a  oat	JPPPOWPP
a12 a  omelette	JPPPPVPP
a12 a  orange	GOPPO[OP
a12 a  palm	KPPPPUPP
a12 a  pita	LPPPPUPP
a12 a  quick	TPPPPLPP
a12 a  real	UPPPPLPP
a12 a  roll	MPPPUPOP
a12 a  samosa	KPPPPUPP
a12 a  satsuma	LPPPPUPP
a12 a  scone	HPPPPYPP
a12 a  single	IPPPPXOP
a12 a  sizzling	JPPPPVPP
a12 a  smallish	KPPPPNWP
a12 a  smoked	YPPPPHPP
a12 a  snack	TPPPPMPP
a12 a  soft	RPPPPNPP
a12 a  towering	HPPPPXPP
a12 a  trifle	XPPPPHPP
a12 a  turkey	SPPPPMPP
a12 a  wafer	MPPPOTPP
a12 a  walk	TPPPPMPP
a12 a  warm	IPPPPXPP
a12 a  yogurt	JPPPPWPP
a12 added  butter	MNOPWPPP
a12 added  fat	JPOUSPPP
a12 added ^ ^	VOOPMPPP
a12 agedashi  tofu	PTLPPPPP
a12 air  asam	NUPPMPPP
a12 all the trimming	LPVPNPPP
a12 apple  juice	TMOPQPPP
a12 apricot  jam	OVKPOPPP
a12 arugula  salad	PUMPNPPP
a12 asize  #w1	SONOOLVO
a12 asize  baked	OOPPPTPP
a12 asize  banana	OOPPPSPP
a12 at  room	KPUPPPPP
a12 aunitside of broccoli	VPPPPJPP
a12 aunitspoon ^ ^	WOPPPKOP
a12 avocado  edamame	PNTPNPPP
a12 avocado  salad	PIPPWPPP
a12 avocado  toast	OWMPNPPP
a12 ayam  percik	PVNPLPPP
a12 b  #02	UNOPNPPP
a12 back  to	XLOOOOOO
a12 bacon  panini	PLPPUPPP
a12 bacon and cheese	POLPVPPP
a12 bagged  salad	NUOPOPPP
a12 baked  apple	NUNPPPPP
a12 baked  egg	JROPUPPP
a12 baked  sweet	JYNPOPPP
a12 bakery ^ ^	ROLPSPPP
a12 bakewell  tart	PPVPKPPP
a12 banana  #exactg	OUQPKPPP
a12 banana  americano	PVKPNPPP
a12 banana  chocolate	PMUPNPPP
a12 banana  leaf	VMMPPPPP
a12 banana ^ ^	QUOPLPPP
a12 banana and #02	PLTPPPPP
a12 bar ^ ^	QPOPTPLP
a12 base ^ ^	KPOPVPPP
a12 battered , restaurant	PPMPSPPP
a12 battered ^ ^	KP[PKPPP
a12 bean  curry	PLTPPPPP
a12 bed ^ ^	WOOPOONP
a12 beef  pepper	POMPTPPP
a12 beef  vermicelli	PWKPNPPP
a12 beef  虾滑	PPTPLPPP
a12 beef with my	WIPPPPPP
a12 begedil ^ ^	PTNPNPPP
a12 bfast  egg	YGPPPPPP
a12 big  cheese	WOPPPKOP
a12 biscuit ^ ^	TNLOSPPP
a12 black  tea	PTPPMPPP
a12 blanched ^ ^	NPVPLPPP
a12 blended  from	[NNPIPPP
a12 blood  orange	LQQPRPPP
a12 boba ^ ^	MMSTOPPP
a12 boiled  #03	VMNPOPPP
a12 boiled  #exactg	MOXPLPPP
a12 boston  cream	PNTPNPPP
a12 braised  beef	JSUPOPPP
a12 braised  egg	PTNPOPPP
a12 braised  pork	NQTPNPPP
a12 bread  roll	NUOPMPPP
a12 bread  street	SPNPOPPP
a12 bread and a	PJVPPPPP
a12 breakfast  energy	VKPPPPPP
a12 breakfast  muffin	HVPPSPPP
a12 brewed  from	WPMPMPPP
a12 brine ^ ^	NPMPWPPP
a12 broccoli  carrot	PVMPMPPP
a12 broken  into	MOVPOPPP
a12 browny  point	SMPPPPPP
a12 buckwheat  noodle	NLXPNPPP
a12 buffet  energy	JVPPPPPP
a12 bulgogi ^ ^	PNXPKPPP
a12 bun ^ ^	OHUPUPPP
a12 bun in the oven	ULPPPPPP
a12 burrito  #w0half	OLOPVPPP
a12 buttered ^ ^	MYLPNPPP
a12 buttermilk ^ ^	NUQPMPPP
a12 by  melissa	MPPPSPPP
a12 cabbage  no	PVOPKPPP
a12 canned  peach	PUMPNPPP
a12 canned , cooked	PPLPTPPP
a12 caramel  custard	OXKPNPPP
a12 carrot  stick	MVNPOPPP
a12 carrot and stick	VJPPPPPP
a12 cashew ^ ^	NTLPSPPP
a12 chaa ^ ^	PULPOPPP
a12 cheese  apple	PUOPMPPP
a12 cheese  avocado	POKPWPPP
a12 cheese  pickle	PTPPLPPP
a12 cheese  slice	OWNPLPPP
a12 cheese  stick	PVOPKPPP
a12 cheese , #exactg	POPORPPP
a12 cheese and spinach	PTLPPPPP
a12 cherry  vanilla	OOMPUPPP
a12 chicken  avocado	ONWPMPPP
a12 chicken  dinner	JUOPRPPP
a12 chicken  mushroom	PMSPQPPP
a12 chicken  noodle	ONSPQPPP
a12 chicken  nugget	MTOPPPPP
a12 chicken  roti	PXNPKPPP
a12 chicken  white	PMVPMPPP
a12 chicken , and vegetable	PNMPUPPP
a12 chickpea  stew	OLOPVPPP
a12 chinese  tea	NVNPNPPP
a12 chip  #exactg	PKOPWPPP
a12 chocolate  #w1	OOSPOPPP
a12 chocolate  coated	PMNPVPPP
a12 chocolate  covered	OVLPPPPP
a12 chojang ^ ^	KNWPPPPP
a12 cinnamon ^ ^	PXKPNPPP
a12 cleaned ^ ^	NPVPMPPP
a12 clotted  cream	OWOPMOPP
a12 coated , skinless	OPLPUPPP
a12 coated ^ ^	LPNPVPPP
a12 coating  eaten	NPMPUPPP
a12 cocoa  butter	WLNPPPPP
a12 coconut  chutney	PUMPOPPP
a12 coconut  rice	OUPPLPPP
a12 cola ^ ^	OMWPNPPP
a12 cooked  brown	KWOPPPPP
a12 cooked  noodle	PUKPPPPP
a12 cooked  pork	LSMPTPPP
a12 cooked , fat	PPLPUPPP
a12 cooked , with oil	NOLPWPPP
a12 cooked in water	VPLPNPPP
a12 corn  cup	PXNPJPPP
a12 cream and onion	PUPPLPPP
a12 cream of the crop	VOMPNPPP
a12 cream or white	PKLPYPPP
a12 creaming  soda	NNVPOPPP
a12 creamy  dressing	OONPUPPP
a12 crinkle  fry	L[MPLPPP
a12 crispy  wonton	MOWPMPPP
a12 crumbled ^ ^	NPVPMPPP
a12 crusty  roll	MYJPPPPP
a12 cubed ^ ^	OPUPLPPP
a12 custard  taiyaki	MSPPPPPP
a12 dal ^ ^	MSPPPPPP
a12 darjeeling ^ ^	LUOPOPPP
a12 dark  green	NILP]PPP
a12 date  night	XIPPPPPP
a12 date  scone	KVPPPPPP
a12 day  #03	VNPPMPPP
a12 day  old	HPXPPPPP
a12 de  milanesa	WOOPKPPP
a12 didnt  touch	UNNPOPPP
a12 double  lemon	PNOPTPPP
a12 double  ristretto	LRVPLPPP
a12 drained ^ ^	NOQPSPPP
a12 dried  shrimp	OKYPNPPP
a12 dry  jan	TONPOPPP
a12 dry  mix	MQKPWPPP
a12 dry  toast	IWPPPPPP
a12 dry  weight	JPWPOPPP
a12 egg  at	RULPMPPP
a12 egg  avocado	PXNPJPPP
a12 egg  burger	PNOPTPPP
a12 egg  chip	PUPPKPPP
a12 egg  spinach	PSOPNPPP
a12 egg  toast	NKOPXPPP
a12 egg , #unitslice	PUMPNPPP
a12 egg and extra	PTLPPPPP
a12 egg in #unitbasket	VOLPPPPP
a12 egg on my	WIPPPPPP
a12 energy  burned	UOPPONSM
a12 energy  for	NNPPPMPX
a12 energy  ready	OOPPPUPN
a12 espresso  by	UNNOPPPP
a12 everything  seasoning	JURPPPPP
a12 extra  beansprout	WMLPOPPP
a12 extra  butter	YJMPOPPP
a12 extra  egg	]ILOOPPP
a12 extra  firm	JTSPPPPP
a12 extra  fried	WJPPPPPP
a12 extra  guacamole	UOLPPPPP
a12 extra  pav	UNNPOPPP
a12 extra  sambal	ZMIPOPPP
a12 extra  tau	YNMNOPPP
a12 extra  vegetable	LOPPUPPP
a12 extra ^ ^	VOMPOPPP
a12 fat ^ ^	LONRUPPP
a12 fen  tang	NPMPVPPP
a12 feta  salad	PKPPUPPP
a12 fever  tree	HTTPPPPP
a12 fish  curry	PWNPLPPP
a12 fish  rice	PONPTPPP
a12 fishball  soup	PSOPNPPP
a12 fishbowl the og	MSPPPPPP
a12 flake ^ ^	PKUPQPPP
a12 flaked  almond	PVMPNPPP
a12 flavored ^ ^	WPMPMPPP
a12 for  dinner	TPPPMPPP
a12 fresh  #exactg	LPXPLPPP
a12 fresh  fig	LUPPPPPP
a12 fresh  from	VPNPMPPP
a12 fresh  meat	UKPPPPPP
a12 fresh  milk	NIVPTPPP
a12 fresh  mozzarella	MNXPNPPP
a12 fresh  orange	OVNPNPPP
a12 fresh  squeezed	XPJPNPPP
a12 fresh ^ ^	NPKPWPPP
a12 fridge  cig	KUPPPPPP
a12 fried  burrito	JPYPNPPP
a12 fried  cauliflower	ONMPVPPP
a12 fried  chicken	QONOUOOO
a12 fried  green	PMOPTPPP
a12 fried  onion	PNTPOPPP
a12 fried  pita	MOVPOPPP
a12 fried ^ ^	WOOOLPPP
a12 from  frozen	KPUPQPPP
a12 from  mix	LPPPUPPP
a12 from  puerto	KPPPVPPP
a12 frozen  #w1	WOMPNPPP
a12 frozen  banana	NKXPPPPP
a12 frozen  coffee	PLOPUPPP
a12 frozen  meal	HVNPTPPP
a12 frozen  vegetable	MVNPOPPP
a12 fry ^ ^	LOPTRPPP
a12 full of bean	TLPPPPPP
a12 garden  vegetable	LWPPNPPP
a12 garlic  bread	UVMMLPPP
a12 garlic  rice	PRPPNPPP
a12 garlic  sauce	OOSPPPPP
a12 gelato ^ ^	NKRPUPPP
a12 giant  couscous	OTPPPMPP
a12 gim ^ ^	PUNPMPPP
a12 ginger  beer	PJSPSPPP
a12 ginger  tea	EYOPRPPP
a12 glass of white	PYPPPGPP
a12 glenfiddich  #03	KUPPPPPP
a12 gnocchi , tomato	PPUPKPPP
a12 gnocchi ^ ^	PKOPWPPP
a12 golden  fried	TLPPPPPP
a12 gomen ^ ^	MVOPNPPP
a12 grain  rice	MNNPXPPP
a12 grande ^ ^	OPNPMOXO
a12 grated  potato	VLPPOPPP
a12 greek  salad	OYNPIPPP
a12 green  bean	OYMONOOO
a12 green  onion	PTMPPPPP
a12 green  papaya	ONUPNPPP
a12 grilled  corn	OUNPNPPP
a12 grilled  sandwich	ONNPVPPP
a12 gs  #04	JVPPPPPP
a12 gula  melaka	PLVPOPPP
a12 haidilao  beef	VJPPPPPP
a12 half  baked	VMNPPPPP
a12 halved ^ ^	OPSPNPPP
a12 harissa  chicken	ONUPOPPP
a12 holy  basil	LPTPPPPP
a12 homemade  gingerbread	LTPPPPPP
a12 homemade  lentil	IWPPPPPP
a12 homemade  oatcake	LTPPPPPP
a12 homemade ^ ^	JOPPXPPP
a12 honey  toast	PLPPUPPP
a12 honey ^ ^	PUNONPPP
a12 hot  bar	VNMPOPPP
a12 hot  lemon	NYOPKPPP
a12 hot  milk	IUSPOPPP
a12 hot  pepper	MLXPPPPP
a12 hot  potato	YIOPPPPP
a12 hot  stone	VONPMPPP
a12 hot  water	KTVPMOPP
a12 hotdog  bun	PMNPUPPP
a12 hummus ^ ^	OVOPMPPP
a12 iced  milk	OUMPNPPP
a12 icing on the cake	WKOPPPPP
a12 inside ^ ^	WOOPLPPP
a12 item  had	XPOPMNNP
a12 jaggery ^ ^	PKVPPPPP
a12 jeera  rice	OVLPOPPP
a12 jr ^ ^	NOOPTPPP
a12 jumbo  oat	OWUPPEPP
a12 kimbap  cheonguk	UOPPLPPP
a12 kimchi  #01	PTPPLPPP
a12 kimchi ^ ^	PTIPTPPP
a12 lamb ^ ^	TPLPPPPP
a12 large  nonfat	POPPOUNP
a12 large ^ ^	OOSPLOQT
a12 latte  at	IWPPPPPP
a12 layer of eggplant	WNNPNPPP
a12 leaf ^ ^	MUOPSPMO
a12 leftover  rice	YMKPOPPP
a12 leg  ham	MWOPPOPP
a12 lemon  potato	PUOPLPPP
a12 lentil and feta	PUOPLPPP
a12 lettuce  tomato	OMVPOPPP
a12 light  creamy	NPMPVPPP
a12 light  dressing	SNTOMPPP
a12 light  meat	OOVPKPPP
a12 lightly  salted	LQLPXPPP
a12 lime  juice	PXKPMPPP
a12 little  rice	NOPPLXPP
a12 lol ^ ^	UPOPMPPP
a12 londi ^ ^	NUPPNPPP
a12 long  day	WOOPKPPP
a12 long  island	LTPPPPPP
a12 lowsugar  iced	POZPGPPP
a12 lunch ^ ^	WPNPLPPP
a12 m ^ ^	WONPLPPP
a12 mandarin ^ ^	PSOPOPPP
a12 margarita  from	SMPPPPPP
a12 marmalade ^ ^	MWPPMPPP
a12 masala ^ ^	OMVPNPPP
a12 matcha ^ ^	SNSPLPPP
a12 mayonnaise  croissant	PNPPRPPP
a12 mayonnaise and celery	PNWPKPPP
a12 meal  prep	XKPPMPPP
a12 meat ^ ^	VNMPOPPP
a12 medium ^ ^	NPNPLPZO
a12 mee  sua	PSNPOPPP
a12 milk  #02	PUPPKPPP
a12 milk  #exactml	NULOSPPP
a12 milk  tea	SMOPQPPP
a12 milk and a	PWLPNPPP
a12 milk and bread	UMOPPPPP
a12 milk and rice	PVKPPPPP
a12 mince ^ ^	VOOLPPPP
a12 mini and a	PPWPJPPP
a12 mint  lime	PUPPLPPP
a12 mixed  into	WPMPLPPP
a12 mixed  vegetable	PKVPPPPP
a12 mixed ^ ^	UPLPOPPP
a12 momo and yuzu	ULOPPPPP
a12 morning  roll	JRPPUPPP
a12 morning  tea	UKPPPPPP
a12 mozzarella  tomato	OMXPMPPP
a12 mug  cake	KXPPRKPP
a12 mushroom  toast	PUOPLPPP
a12 nature  candy	UNOPOPPP
a12 nature  valley	KVPPPPPP
a12 no  #01	MPPPTPPP
a12 no  bun	POVPLPOP
a12 no  chicken	JWPPPPPP
a12 no  milk	VPOPLPPP
a12 no  onion	VPNPLPPP
a12 no  rice	[NNPJPPP
a12 no  spring	UMPPPOPP
a12 no  sugar	NTNOSOOO
a12 nondairy  milk	POLPWPPP
a12 nonfat  milk	OSSPLPPP
a12 noodle  soup	PKMPXPPP
a12 noodle and egg	NMVPPPPP
a12 noodle and vegetable	PKQPTPPP
a12 oat  cap	ONOPUPOP
a12 oat  cortado	NVPPMOOP
a12 oat  latte	NVOOQNOO
a12 oat  peanut	ONVPMPPP
a12 oh and a	UPNPMPPP
a12 oil ^ ^	PMLRWPPP
a12 old  town	LTPPPPPP
a12 onigiri  #02	WIPPPPPP
a12 onion  #exactg	PUOPKPPP
a12 onion  ring	PVMPNPPP
a12 oop ^ ^	TPPPMPPP
a12 original  iced	OOJPYPPP
a12 over  rice	YNKPNPPP
a12 oyster  cracker	PULPPPPP
a12 palak  paneer	OTOPNPPP
a12 pancake  for	TLPPPPPP
a12 panini ^ ^	QKMPXPPP
a12 panko ^ ^	OOSPOPPP
a12 parmesan  salad	PKOPVPPP
a12 parmesan ^ ^	NWNONPPP
a12 passionfruit ^ ^	OMWPMPPP
a12 pasta ^ ^	OLPPUPPP
a12 pasta and a	PVOPKPPP
a12 pea  risotto	PLPPTPPP
a12 pea  soup	UJQPPPPP
a12 pea and gravy	PUKPPPPP
a12 pea in a	VLOOPPPP
a12 pear ^ ^	NTNPQPPP
a12 peeled ^ ^	OOUPNPPP
a12 pepper ^ ^	PTOPNPPP
a12 pepper and onion	PNSPOPPP
a12 pepperoni ^ ^	OIXPPPPP
a12 personal  pan	MSPPPPPP
a12 phish  food	PPUPLPPP
a12 pickled  carrot	OJSPUPPP
a12 pickled  cucumber	NWJPQPPP
a12 pita  salad	PVPPKPPP
a12 pizza  at	VJPPPPPP
a12 plain  croissant	LUOPPPPP
a12 plain  rice	PUKPPPPP
a12 plain ^ ^	WMOPMPPP
a12 plant  milk	OOMOXOOO
a12 pod ^ ^	JPUPRPPP
a12 polenta ^ ^	PSNPPPPP
a12 pork  belly	OL\\PIPPP
a12 pork  mince	PNTPOPPP
a12 pork  scratching	PUMPNPPP
a12 potato  carrot	PQRPNPPP
a12 potato  sagu	OTNPPPPP
a12 pouring  cream	LUPPPPPP
a12 protein  #01	LPNPVPPP
a12 protein  #exactg	VKNPQPPP
a12 protein  bar	RSMPOPPP
a12 pudding  lane	WMMPOPPP
a12 purple  sweet	OUPPLPPP
a12 quartered ^ ^	OPVPLPPP
a12 quartersugar ^ ^	NPTPNPPP
a12 ragu ^ ^	PLOPTPPP
a12 rasher  bacon	VNLPPPPP
a12 ready  made	MOLPXPPP
a12 ready  to	IURPPPPP
a12 red  herring	ZHNPPPPP
a12 red  hot	WIPPPPPP
a12 red  rice	OWKPNPPP
a12 red  sauce	LK[OOPPP
a12 reducedfat , #exactg	PPKPUPPP
a12 reducedfat ^ ^	OPLPVPPP
a12 refresher ^ ^	PNPPSPPP
a12 removed ^ ^	MPPPSPPP
a12 restaurant  curry	LUPPPPPP
a12 restaurant ^ ^	SPMPQPPP
a12 restaurant _ 锅贴	LTPPPPPP
a12 rice  #unitbowl	OWNPLPPP
a12 rice  at	PXOPIPPP
a12 rice  ball	PJUPRPPP
a12 rice  bean	PLTPPPPP
a12 rice  bowl	SKLPVPPP
a12 rice  cake	PNRPQPPP
a12 rice  grated	PWMPLPPP
a12 rice  green	PWOPJPPP
a12 rice  had	MVTPIPPP
a12 rice  nori	PPTPMPPP
a12 rice  omelette	PWOPJPPP
a12 rice  pea	PWOPIPPP
a12 rice  rasam	OWKPPPPP
a12 rice  skinless	PJOPXPPP
a12 rice  soup	PITPTPPP
a12 rice  water	UKPPPPPP
a12 rice _ 剩	WNLPOPPP
a12 rice and a	PMMPVPPP
a12 rice and mince	NOUOPPPP
a12 rice and pea	P[NPIOPP
a12 rice and salad	PLTPPPPP
a12 rioja ^ ^	ONNPUPPP
a12 ripe  banana	ULOPQPPP
a12 roasted  papad	NUNPOPPP
a12 roasted  pepper	PMSPPPPP
a12 roasted  potato	P[LPJPPP
a12 roasted ^ ^	QOVPKPPP
a12 romaine  from	ULPPPPPP
a12 rosemary  focaccia	IWPPPPPP
a12 roti ^ ^	PWLPNPPP
a12 sabzi ^ ^	OMOPVPPP
a12 sage ^ ^	OMZPJPPP
a12 salad  #w0half	PMPPTPPP
a12 salad  cream	PXPPHPPP
a12 salad  flavored	PPTPMPPP
a12 salt  #exactg	UKPPPPPP
a12 salt ^ ^	QNJPWPPP
a12 salt and pepper	MXLPOPPP
a12 salted  pork	OMWPNPPP
a12 sardine on toast	MSPPPPPP
a12 sashimi  moriawase	MVPPNPPP
a12 sauce on the side	VNNPMPPP
a12 sauerkraut ^ ^	OWNPMPPP
a12 sausage  kale	PUOPMPPP
a12 sausage ^ ^	OQLRRPPP
a12 scoop ^ ^	OPPPLPUP
a12 scooped  up	VPNPLPPP
a12 sea ^ ^	UOOOOPPP
a12 seafood  sauce	PVOPLPPP
a12 seed ^ ^	OMQPTPPP
a12 sesame  bagel	OKTPSPPP
a12 sharp  cheddar	KWPPNPPP
a12 shell ^ ^	JPQSSPPP
a12 shepherd  purse	MMXPOPPP
a12 shredded  chicken	MPTPOPPP
a12 shredded  mozzarella	OTMPPPPP
a12 shrimp  avocado	OPKPVPPP
a12 shrimp  broccoli	POLPUPPP
a12 shrimp  cracker	PWMPMPPP
a12 shrimp  rice	PHPPXPPP
a12 side  salad	OSNPPPPP
a12 single  origin	JRPPTPPP
a12 single  scoop	[OOPGPPP
a12 single ^ ^	WOPPIPPP
a12 sixinch  turkey	OUPPOKRP
a12 sixinch  vegetable	OLPPPUPP
a12 skin ^ ^	KPOURPPP
a12 skinless , #exactg	OOKOWPPP
a12 skinless ^ ^	NONUQPPP
a12 sliced  banana	OXKPNPPP
a12 sliced  into	MPUPOPPP
a12 sliced  up	VPLPNPPP
a12 small  #unitbowl	OOPPOVMP
a12 small  bag	OOPPNOVO
a12 small  bowl	NOOPNPSS
a12 small  chip	NOMPOYNO
a12 small  plate	NPPPOMNX
a12 small  potato	ZQPPOHOP
a12 small  rice	NNOPO[LO
a12 small  wonton	OXPPPIPP
a12 small ^ ^	LOPOMNWR
a12 smashed  avocado	OUNPNPPP
a12 smoothy ^ ^	NMOPUPPP
a12 soda  water	OVSPIPPP
a12 soda ^ ^	QJUOQPPP
a12 soft  serve	MPNPUPPP
a12 soft  taco	MTPPPPPP
a12 soft  white	NMVPPPPP
a12 soup  no	SNOTLPPP
a12 soup ^ ^	LPPQSPPP
a12 sour  grape	XLNPOPPP
a12 soy ^ ^	OMVPNPPP
a12 spaghetti ^ ^	ONLPVPPP
a12 spicy  marg	LSPPQPPP
a12 spinach  ohitashi	PUMPNPPP
a12 spread ^ ^	ILTPXPPP
a12 spread and tomato	LPPPUPPP
a12 steak and i	TLPPPPPP
a12 stewed  chicken	LVOPOPPP
a12 stick  #02	NPOPUPOP
a12 stir  fried	UPOPMPPP
a12 stirfry ^ ^	OLNPXPPP
a12 stone ^ ^	JMVUOPOP
a12 store ^ ^	ZLNOOPOO
a12 straight  from	UPNPNPPP
a12 string  cheese	OVMPNPPP
a12 sub ^ ^	KKXPSPPP
a12 sugarfree  iced	PLZLNPPP
a12 sugarfree _ 豆浆	OUMPPPPP
a12 sunny  side	LZLPOPPP
a12 super  green	JXTPKPPP
a12 sushi  rice	PNVPLPPP
a12 sweet  curry	OTNPOPPP
a12 sweet  dahi	PTMPPPPP
a12 sweet  sauce	NOYPKPPP
a12 sweetened with #exactg	UPMPNPPP
a12 sweetened with sugar	MONPVPPP
a12 syrup  syrup	PVKPPPPP
a12 tajin ^ ^	PLTPPPPP
a12 take  #03	GUPPUPPP
a12 tea  #unitcup	KUPPPPPP
a12 tea  break	XHPPPPPP
a12 tea  egg	NVNPOPPP
a12 tea  energy	UKPPPPPP
a12 tea  tonight	WIPPPPPP
a12 tea with milk	MTPPOPPP
a12 teriyaki  chicken	OLWPNPPP
a12 thai  iced	PTOPNPPP
a12 thi  evening	RNPPPPPP
a12 thi  isnt	HXPPPPPP
a12 thi  morning	UOOPMPPP
a12 thin ^ ^	NPOPVPNP
a12 toast  #01	PLPPUPPP
a12 toast  after	UKPPPPPP
a12 toast  black	PJPPVPPP
a12 toast and a	PTQPKPPP
a12 toast with #02	PMOPTPPP
a12 toasted  white	PMTPPPPP
a12 toasted ^ ^	WNLPOPPP
a12 tofu  miso	PTOPMPPP
a12 tofu  spread	KUPPPPPP
a12 tokyo  banana	MVOPOOPP
a12 tomato  basil	PRKPTPPP
a12 tomato  broth	PPTPMPPP
a12 tomato  juice	IYSPKPPP
a12 tonic ^ ^	OMPPUPPP
a12 torn ^ ^	OPUPLPPP
a12 tortilla  strip	PMWPMPPP
a12 total ^ ^	TPOPNPPP
a12 traybake ^ ^	PLPPTPPP
a12 tuna  mayonnaise	OOXPKPPP
a12 uncooked ^ ^	MNVPOPPP
a12 unsweetened  iced	PPLPUPPP
a12 unsweetened  soy	PVMPNPPP
a12 vanilla  #exactg	PPXPHPPP
a12 vanilla ^ ^	NRMPTPPP
a12 vegetable  soup	OLPPUPPP
a12 vitagen ^ ^	LVPPOPPP
a12 waffle ^ ^	PJTPSPPP
a12 warm  milk	HYOPPPPP
a12 warm  pita	WKOPPPPP
a12 watermelon  sugar	WJOPPPPP
a12 whey  powder	PTLPPPPP
a12 whipped  cream	NOSPROOO
a12 white  butter	O[KPLPPP
a12 white  rice	PVKPQPPP
a12 white ^ ^	NOPPTPPP
a12 whole  thing	KPOPOPWP
a12 whole  truth	NVPPPMPP
a12 wholemeal  spaghetti	PUMPOPPP
a12 wholemeal ^ ^	SNUOLPOO
a12 wine  #unitglass	NTOPPPPP
a12 wine and olive	NRPPPPPP
a12 without  salt	KPPPUPPP
a12 wrap ^ ^	TLNPRPPP
a12 yakiniku  night	SMPPPPPP
a12 yellow  noodle	NMXPMPPP
a12 yogurt  coated	PNPPRPPP
a12 yogurt  covered	PKUPPPPP
a12 yogurt  sauce	PPTPLPPP
a12 youtiao ^ ^	PYNPIPPP
a12 yuanyang  iced	PMSPPPPP
a12 zero ^ ^	LOLPYPPP
a12 zi  char	VMOPNPPP
a12 トール ^ ^	TPOPNPPP
a12 分  sugar	OOLPWPPP
a12 干面 _ 馄饨汤	OMOPUPPP
a12 斋啡 ^ ^	LUOPOPPP
a12 要  rice	TPONPPPP
a12 走葱 ^ ^	MOOWNPPP
a12 里  noodle	TPOPNPPP
a12 빼고 ^ ^	UOOPNPPP
a12 아보카도  양	NPSPOPPP
a13 #01  alcohol()	NWLPPPPP
a13 #01size  food2	WKOPPPPP
a13 #02  cured()	SOOPPPPP
a13 #02  dish()	OVMPOPPP
a13 #02  sauce()	KWNPPPPP
a13 #02  sugar()	PULPPPPP
a13 #02  sweet(-	MZKPOPPP
a13 #02  vegetable(-	PWJPPPPP
a13 #02 colon #01	SPPPQLPP
a13 #02 with sauce(-	PSMPPPPP
a13 #03  dish()	ONUPOPPP
a13 #03  fruit()	KYMPPPPP
a13 #03  nut()	OWLPOPPP
a13 #04  chatter	PLOPVPPP
a13 #04  food3	WJOPPPPP
a13 #exact  alcohol()	OWKPOPPP
a13 #exact  alcohol(-	TQLPPPPP
a13 #exact  bread()	NZKPOPPP
a13 #exact  cafe()	LXNPOOPP
a13 #exact  cereal(-	PVKPOPPP
a13 #exact  dish(-	MWNPOPPP
a13 #exact  egg(-	PULPPPPP
a13 #exact  fish(-	PXIPPPPP
a13 #exact  food3	NUPPOPPP
a13 #exact  fruit(-	PVKPPPPP
a13 #exact  meat(-	PRQOOPPP
a13 #exact  sandwich(-	PYJPOPPP
a13 #exact  spice()	TQLPPPPP
a13 #exact  sugar()	YLKPPPPP
a13 #exact  sugar(-	P[GPOPPP
a13 #exact  sweet()	TRKPQOOP
a13 #exact comma bread()	OULPPPPP
a13 #exact with fruit()	PSMPPPPP
a13 #unit  #05	SROPOOON
a13 #unit  #exact	NOPPPMWP
a13 #unit  alcohol()	L_FPPPPP
a13 #unit  cured()	PVKPPPPP
a13 #unit  egg(-	PVLPOPPP
a13 #unit  fish(-	NZJPPOPP
a13 #unit  fruit()	MWMPOPPP
a13 #unit  grain(-	PXIPPPPP
a13 #unit  measure	QXOPOMNP
a13 #unit  other()	PVKPPPPP
a13 #unit  yogurt()	PUKPPPPP
a13 #w0  bread()	RRMPPPPP
a13 #w0  grain()	VMKOSPPP
a13 #w0  sweet()	KZMPOPPP
a13 #w0 with chatter	UONPOPPP
a13 #w0 with sauce()	PULPPPPP
a13 #w1  chatter	YJOPOPPP
a13 #w1  food3	LOVPOPPP
a13 #w1  sweet()	NWLPPPPP
a13 #w1  sweet(-	JWOPPPPP
a13 #w2  fruit()	KXNPPPPP
a13 #w2  nut()	LXNPPPPP
a13 #w2  snack()	MVOPOPPP
a13 #w2  unknown3	TMNOTOPP
a13 #w3  #w4	UNOOPOOP
a13 #x2 with vegetable()	PUKPPPPP
a13 ^  alcohol(-	JSOVPNPP
a13 ^  aunit	OOPPPTPP
a13 ^  bread()	KWPPPOPP
a13 ^  cereal(-	KXOPPNPP
a13 ^  cured()	MUPPPPPP
a13 ^  drink(-	JYOPPNPP
a13 ^  grain(-	LXNPONPP
a13 ^  meat()	PROPPOPP
a13 ^  nut(-	LWOPPOPP
a13 ^  sandwich()	PQPPPOPP
a13 ^  sauce(-	MVOPPOPP
a13 ^  snack()	G[PPPOPP
a13 ^  soup()	ORPPPPPP
a13 a  alcohol()	NYJPPPPP
a13 a  alcohol(-	IZMPPPPP
a13 a  bread(-	ONTOQOPP
a13 a  cafe()	PVLPOPPP
a13 a  drink()	PSNPOPPP
a13 a  grain(-	TLQPPPPP
a13 a  meat(-	SMPPPPPP
a13 a  potato(-	OSMPPPPP
a13 a  sandwich(-	MPXPLPPP
a13 a  seller	KVPPPPPP
a13 a  snack()	TLRPPPPP
a13 a  sweet(-	QVMOOOOO
a13 a  yogurt()	KYMPPPPP
a13 alcohol()  alcohol()	PMXPLPPP
a13 alcohol()  detail	YNGPRPPP
a13 alcohol()  drink()	PJOPWPPP
a13 alcohol()  fish(-	PNLPVPPP
a13 alcohol()  food3	LLUPTPPP
a13 alcohol()  snack(-	PUOPLPPP
a13 alcohol()  unknown1	OPPPRPPP
a13 alcohol()  unknown3	WPOPKPPP
a13 alcohol() with a	WPPPOKPP
a13 alcohol() with alcohol()	RKVPNPPP
a13 alcohol() with chatter	VOMPNPPP
a13 alcohol() with drink()	OLYPMPPP
a13 alcohol() with drink(-	PGZPOPPP
a13 alcohol() with unknown3	VLOPPPPP
a13 alcohol(-  alcohol--	PPNPSPPP
a13 alcohol-)  detail	OLQPUPPP
a13 alcohol-)  drink()	PKLPYPPP
a13 alcohol-)  fruit()	PKTPRPPP
a13 alcohol-) with alcohol()	OKWPOPPP
a13 alcohol-) with food3	YLMPNPPP
a13 alcohol-) with fruit()	PIWPPPPP
a13 asize  unknown2	UMOPOPPP
a13 asize  unknown3	ULPPPPPP
a13 aunit  #02	OUPPPLPP
a13 aunit  alcohol()	K]JPOPPP
a13 aunit  dish(-	L[JPPPPP
a13 aunit  drink()	OSOPPPPP
a13 aunit  snack()	LYNOOPPP
a13 aunit  sweet()	RRMPPPPP
a13 aunit  sweet(-	MXLPPPPP
a13 bean()  #01	PPPPPVKP
a13 bean()  #exact	OPPPOOUO
a13 bean()  detail	OPWPKPPP
a13 bean()  dish()	OMLPXPPP
a13 bean()  dish(-	PINPZPPP
a13 bean()  grain()	PQTPKPPP
a13 bean()  unknown3	LNWPOPPP
a13 bean() and detail	WLMPQPPP
a13 bean() with bean()	PLOPUPPP
a13 bean() with sauce()	PXJPNPPP
a13 bean(-  bean-)	OSHPXPPP
a13 bean-)  measure	PPOPOMVO
a13 bean-) colon detail	OOXPKPPP
a13 bean--  bean-)	MOOTSPPP
a13 bread()  #0/00	NOOPNOWO
a13 bread()  #01	TPPPOIUP
a13 bread()  #02	LOOPSNUP
a13 bread()  #05	UPPPOPMP
a13 bread()  #w0	OONPOOWP
a13 bread()  bread()	KLPP[PPP
a13 bread()  bread(-	PKPPUPPP
a13 bread()  cafe(-	PWMPLPPP
a13 bread()  cheese()	PWNPKPPP
a13 bread()  detail	UQLPNPPP
a13 bread()  egg()	PSQPLPPP
a13 bread()  fat()	PSOPNPPP
a13 bread()  measure	QOOPTSLO
a13 bread()  nut(-	PVOPLPPP
a13 bread()  sauce()	PWOPJPPP
a13 bread()  unknown3	ZQOPGPPP
a13 bread()  vegetable()	PWOPKPPP
a13 bread() and a	LPPPOVPP
a13 bread() colon #02	OPOPONUP
a13 bread() comma measure	MPNPYOPN
a13 bread() comma unknown1	UPPPLPPP
a13 bread() with detail	RTMPNPPP
a13 bread() with sugar()	NXLPNPPP
a13 bread() with unknown3	VNNPOPPP
a13 bread-)  #01	OPPPOJXP
a13 bread-)  #02	OPPPOIZP
a13 bread-)  cafe(-	PVMPMPPP
a13 bread-)  chatter	YOOPKPPP
a13 bread-)  dish()	ORPPOPPP
a13 bread-)  unknown3	LXOPMPPP
a13 bread-) comma chatter	JPXPOPPP
a13 bread-) with bean()	PULPOPPP
a13 cafe()  #02	NPPPRUKP
a13 cafe()  #05	XOMPNPNP
a13 cafe()  #exact	OPPPONUP
a13 cafe()  #w2	OOUPRNMP
a13 cafe()  cafe()	OJLPZPPP
a13 cafe()  cafe(-	PKNPXPPP
a13 cafe()  cereal()	OKOPXPOP
a13 cafe()  chatter	RSQPKPPP
a13 cafe()  detail	MNURPPPP
a13 cafe()  food1	WPOPKPPP
a13 cafe()  food2	NMLPYPPP
a13 cafe()  fruit()	MPMPVPPP
a13 cafe()  unknown3	UNMUMPPP
a13 cafe() comma cafe()	OLVPOPPP
a13 cafe() with detail	MN]OJOPP
a13 cafe() with food2	VNOPNPPP
a13 cafe() with milk()	MXPPLPPP
a13 cafe() with sugar()	NWPPKPPP
a13 cafe-)  #02	NPXPQPJP
a13 cafe-)  #03	VPPPNPMP
a13 cafe-)  #unit	OPYPOLON
a13 cafe-)  bread()	PYOPHPPP
a13 cafe-)  cafe(-	PKMPYPPP
a13 cafe-)  detail	JLYQQPOP
a13 cafe-)  fruit()	OZMPJPPP
a13 cafe-)  measure	PPRPKPTP
a13 cafe-)  seller	^MMOKPOP
a13 cafe-)  unknown3	SNUOKPPP
a13 cafe-) and a	VPPPOKPP
a13 cafe-) comma cafe(-	PKVPOPPP
a13 cafe-) comma chatter	VPMPOPPP
a13 cafe-) comma detail	MOKPZPPP
a13 cafe-) with food2	UONPOPPP
a13 cafe-) with fruit()	PKVPOPPP
a13 cafe-) with sauce(-	PYMPJPPP
a13 cafe-) with sweet()	UPLPOPPP
a13 cafe--  cafe-)	OMJP[POP
a13 cereal()  cafe()	NKOPYPPP
a13 cereal()  chatter	ROUPJPPP
a13 cereal()  fruit()	ORVPIPPP
a13 cereal() comma cereal(-	PJWPPPPP
a13 cereal() with food3	OUOPNPPP
a13 cereal() with milk()	OVMPOPPP
a13 cereal(-  cereal-)	PLNPWPPP
a13 cereal-)  #exact	OPPPOMUP
a13 cereal-)  #unit	PPOPPKWP
a13 cereal-)  chatter	UPPPKPPP
a13 cereal-)  detail	POTPNPPP
a13 cereal-)  measure	NPOPXOMP
a13 cereal-) with fruit()	PTMPPPPP
a13 cereal-) with milk()	OWMPNPPP
a13 cereal-) with milk(-	PUNPOPPP
a13 chatter  #w5	VOPPPNOO
a13 chatter  bread()	ORQPOPPP
a13 chatter  cafe(-	GWLOWOOP
a13 chatter  chatter	QMPPWOOO
a13 chatter  cheese()	KUPPROPP
a13 chatter  detail	PNONXOOO
a13 chatter  food3	TNNOSOOO
a13 chatter  grain()	LTQOQOQO
a13 chatter  grain(-	MLYPOPPP
a13 chatter  nut(-	KTMUPPPP
a13 chatter  potato()	RONLVPOO
a13 chatter  sandwich()	ZGPOPPPP
a13 chatter  sandwich(-	SJVOOPOP
a13 chatter  seller	VOOOOOOO
a13 chatter  snack(-	OTNPPPPP
a13 chatter  sweet()	URMNOOOO
a13 chatter  sweet(-	UONPOOPP
a13 chatter  vegetable(-	LPSOSPPP
a13 chatter colon #01	MPPPPUPP
a13 chatter comma #exact	RPPPOKRR
a13 chatter comma cafe()	UMMPRPPP
a13 chatter comma chatter	WONONOOO
a13 chatter comma detail	PPLRTPOP
a13 chatter comma sauce()	OLROTPPP
a13 chatter with cured()	NJZPOPPP
a13 chatter with dish()	MYKPPPPP
a13 chatter with egg(-	PUKPPPPP
a13 chatter with grain(-	PNUPOPPP
a13 chatter with meat()	MLXPPPPP
a13 chatter with potato(-	PIXPPPPP
a13 chatter with sugar()	QPRPOPPP
a13 chatter with sweet()	PMVOOOOO
a13 cheese()  bread(-	PKPPVPPP
a13 cheese()  dish()	OHMP\\PPP
a13 cheese()  food3	NSJPVPPP
a13 cheese()  fruit()	PSNPPPPP
a13 cheese()  sandwich()	PKNPXPPP
a13 cheese()  sauce()	PPUPLPPP
a13 cheese()  unknown3	KNOPZPPP
a13 cheese()  vegetable()	PMTPOPPP
a13 cheese() and detail	QNQPQPPP
a13 cheese() comma #w0	OOOPOOKY
a13 cheese(-  cheese-)	ONJP[PPP
a13 cheese-)  chatter	VOPPLPPP
a13 cheese-)  fruit()	PWQPIPPP
a13 cheese-) with a	MPPPOUPP
a13 cured()  #exact	OPPPONUO
a13 cured()  #unit	PPPPPKVP
a13 cured()  bread(-	PJOPWPPP
a13 cured()  detail	OUSPJPPP
a13 cured()  dish()	PJNPXPPP
a13 cured()  food3	OOYPIPPP
a13 cured() comma cheese()	PSQPMPPP
a13 cured() with a	KPPPPUPP
a13 cured() with fruit()	PULPPPPP
a13 cured-)  vegetable()	OXMPLPPP
a13 cured-) comma detail	OPVPKPPP
a13 detail  #w0	MOUPPROO
a13 detail  bean()	MPIPZPPP
a13 detail  bread()	SROOOOOP
a13 detail  cereal()	MSNPTPPP
a13 detail  cheese()	MRMOUPPP
a13 detail  cheese(-	OMTOQPPP
a13 detail  detail	KQOSUOOO
a13 detail  drink()	XLOPNPPP
a13 detail  drink(-	PKOPVPPP
a13 detail  fat()	PTMOPPPP
a13 detail  fish()	SQIPTPPP
a13 detail  food1	ONNPWPOP
a13 detail  food2	LRKOZOOO
a13 detail  food3	JTLOWPOP
a13 detail  fruit()	KNNOZPPP
a13 detail  grain()	OKQOUROO
a13 detail  meat()	RNKOWPPP
a13 detail  meat(-	ORKOVPPP
a13 detail  nut()	QPIOXPOP
a13 detail  sauce()	KUOOTPPP
a13 detail  snack()	NPNPUPPP
a13 detail  snack(-	PKMPZPOP
a13 detail  soup()	KVSOMPPP
a13 detail  vegetable()	NSEO[PPP
a13 detail  vegetable(-	PIMP[PPP
a13 detail  yogurt()	PJPPWPPP
a13 detail  yogurt(-	ULOPPPPP
a13 detail and detail	OMOOXOOP
a13 detail and food2	NORPSPPP
a13 detail and unknown2	NPUPNPPP
a13 detail colon detail	OOIPZPPP
a13 detail colon dish(-	VJPPPPPP
a13 detail colon food2	NOLPXPPP
a13 detail comma #unit	OPOPPPUM
a13 detail comma #w0	OPOPPNTP
a13 detail comma a	NPPPPNPU
a13 detail comma detail	OOLPWPOO
a13 detail comma measure	LOQOYOON
a13 detail comma sweet()	YGOPQPPP
a13 detail comma vegetable()	PUIPSPPP
a13 detail with bread()	ONUPOPPP
a13 detail with cheese()	ONOPTPPP
a13 detail with fat()	OOIP[PPP
a13 detail with milk()	NNYPLPPP
a13 detail with nut()	NMWPOPPP
a13 detail with spice()	OJWPPPPP
a13 detail with unknown3	MOVPOPPP
a13 detail with yogurt()	OHZPOPPP
a13 dish()  #02	KPPPTOTP
a13 dish()  #03	NPPPONVP
a13 dish()  #05	XOOPMPMP
a13 dish()  #exact	RPPPOMSO
a13 dish()  #w1	KPPPNOXP
a13 dish()  bean()	PLVPMPPP
a13 dish()  bean(-	PKXPMPPP
a13 dish()  cafe()	PWPPJPPP
a13 dish()  chatter	YNOPKPOP
a13 dish()  cured()	OMYPKPPP
a13 dish()  detail	XULSFPPP
a13 dish()  dish()	WPRPGPPP
a13 dish()  fish()	OOUPNPPP
a13 dish()  food2	UPOPMPPP
a13 dish()  fruit()	PURPJPPP
a13 dish()  grain()	SQSPJPPP
a13 dish()  measure	SQPPJPSO
a13 dish()  meat()	OQWPIPPP
a13 dish()  soup()	O\\OPFPPP
a13 dish()  unknown3	ZOPQIPOP
a13 dish()  vegetable()	SNVPJPPP
a13 dish() and cafe(-	PTOPOPPP
a13 dish() and chatter	VOPPMPPP
a13 dish() and detail	MWQPLPPP
a13 dish() and grain()	OVPPKPPP
a13 dish() and soup(-	PTPPMPPP
a13 dish() and vegetable()	RVLPLPPP
a13 dish() colon detail	[NMPJPPP
a13 dish() comma chatter	[OLPLPPP
a13 dish() comma dish(-	UUJPMPPP
a13 dish() comma fish()	PVNPLPPP
a13 dish() comma food3	[NMPLPPP
a13 dish() comma grain()	OOWPKPPP
a13 dish() comma unknown1	IOOPYPPP
a13 dish() comma vegetable()	PQTPLPPP
a13 dish() with #unit	VPPPPLPP
a13 dish() with bean()	OLRPSPPP
a13 dish() with dish()	XMMPNPPP
a13 dish() with fish()	OJYPNPPP
a13 dish() with food2	OKXPPPPP
a13 dish() with fruit()	WOKPOPPP
a13 dish() with measure	QONPOUOP
a13 dish() with meat()	OJVPQPPP
a13 dish() with nut()	PKVPOPPP
a13 dish() with unknown3	JRVPOPPP
a13 dish() with vegetable()	OOWPLPPP
a13 dish() with vegetable(-	PPRPOPPP
a13 dish(- with dish-)	MNMO\\OOO
a13 dish-)  #04	VOOPMOPO
a13 dish-)  #unit	NOOPOQUO
a13 dish-)  #w0	POSPMPPR
a13 dish-)  bread()	OQNPQPPP
a13 dish-)  chatter	TTOOKOOO
a13 dish-)  cheese()	POXPJPPP
a13 dish-)  detail	RPSQKPOP
a13 dish-)  dish()	XMNPOPPP
a13 dish-)  dish(-	TMUPKPPP
a13 dish-)  fish(-	PLWPNPPP
a13 dish-)  fruit()	QTNPMPPP
a13 dish-)  measure	SONPQMTO
a13 dish-)  meat()	OJWPPPPP
a13 dish-)  meat(-	OIXPPPPP
a13 dish-)  potato()	PXQPHPPP
a13 dish-)  sandwich()	NLPPVPPP
a13 dish-)  sauce()	RRQPKPPP
a13 dish-)  soup()	PJOPXPPP
a13 dish-)  sweet()	MOVPNPPP
a13 dish-)  unknown1	]OKPJPOP
a13 dish-)  unknown2	YNOPKPPP
a13 dish-)  unknown3	YNTOGPOP
a13 dish-)  vegetable(-	PRQPNPPP
a13 dish-)  yogurt()	PVNPMPPP
a13 dish-) and a	KPPPOXPP
a13 dish-) and aunit	SPPPOPOP
a13 dish-) and detail	NXPPJPPP
a13 dish-) and vegetable()	NNWPNPPP
a13 dish-) colon #02	NPNONZNO
a13 dish-) colon #unit	OPOPPWLP
a13 dish-) colon chatter	VOLPPPPP
a13 dish-) colon detail	MN\\OKPPP
a13 dish-) comma #02	NPOPNYMP
a13 dish-) comma a	MPPPONWP
a13 dish-) comma chatter	[OMPIPPP
a13 dish-) comma measure	MOQPPORS
a13 dish-) comma sweet()	PTNPOPPP
a13 dish-) comma unknown2	XOKPOPPP
a13 dish-) with #unit	MPOPPYMO
a13 dish-) with chatter	_MKOKOPO
a13 dish-) with food2	NQWPMOPP
a13 dish-) with food3	NWNPOPPP
a13 dish-) with fruit()	VPKPOPPP
a13 dish-) with meat()	OLWPOPPP
a13 dish-) with nut(-	PKVPOPPP
a13 dish-) with vegetable(-	PUMPOPPP
a13 dish-- and dish-)	OKOPXPPP
a13 dish-- with dish-)	OTHOXOOO
a13 drink()  detail	OKNOYPPP
a13 drink()  drink(-	PKOPVPPP
a13 drink()  food2	OOKPWPPP
a13 drink()  fruit()	OLXPNPPP
a13 drink()  meat()	PKOPWPPP
a13 drink()  snack()	PMPPSPPP
a13 drink()  unknown2	XOOPJPPP
a13 drink-)  #02	SPPPSNLP
a13 drink-)  #exact	LPPPMO[N
a13 drink-)  food2	ONLPWPPP
a13 drink-)  sweet()	NWOPLPPP
a13 drink-)  sweet(-	PLNPWPPP
a13 drink-) comma drink()	PLXPMPPP
a13 egg()  #01	OPOPPJXP
a13 egg()  #exact	TPPPPRKP
a13 egg()  cafe(-	PWOPJPPP
a13 egg()  detail	KNWPQPPP
a13 egg()  egg(-	PILP\\PPP
a13 egg()  meat()	VQSPGPPP
a13 egg() comma cheese(-	PMSPPPPP
a13 egg() with detail	TJMPUPPP
a13 egg(-  egg-)	PLQPUPOP
a13 egg-)  bread()	PSOPNPPP
a13 egg-)  vegetable()	OYOPIPPP
a13 egg-) comma unknown2	UOLPPPPP
a13 egg-) with a	LPPPOUPP
a13 energy  dish(-	VJPPPPPP
a13 fat()  chatter	UPOPMPPP
a13 fat()  food2	QQTPJPPP
a13 fat()  nut()	PLNPVPPP
a13 fat()  sugar(-	PWNPKPPP
a13 fish()  #exact	OPPPOPTN
a13 fish()  #w2	POPPVONP
a13 fish()  detail	OSYLJPPP
a13 fish()  dish(-	PMOPTPPP
a13 fish()  fish()	ONWPMPPP
a13 fish()  measure	OOOPWMQO
a13 fish()  meat()	POUPMPPP
a13 fish() and food3	ONWPLPPP
a13 fish() and sauce(-	PKOPVPPP
a13 fish() and unknown3	LLTPTPPP
a13 fish() and vegetable()	OHVPTPPP
a13 fish() comma vegetable()	OUPPLPPP
a13 fish() with grain()	OYKPMPPP
a13 fish(-  fish-)	PMQPSPPP
a13 fish-)  grain()	PUOPLPPP
a13 fish-)  potato()	OVOPLPPP
a13 fish-)  vegetable()	P[NPHPPP
a13 fish-) comma fish()	PKWPOPPP
a13 fish-) comma snack()	PKVPPPPP
a13 fish-) with vegetable()	OXKPNPPP
a13 food1  #03	XOOOPOLP
a13 food1  cheese()	QPIOVPPP
a13 food1  detail	QKPPUPPP
a13 food1  food1	KOOPYPPP
a13 food1  food2	RLNOVOOP
a13 food1  spice(-	PMLPXPPP
a13 food1 comma food3	OONPUPPP
a13 food2  #unit	SPOPQMRM
a13 food2  bread()	OPLPVPPP
a13 food2  bread(-	PUOPLPPP
a13 food2  food2	JNQOXPOP
a13 food2  grain()	NOQOTPPP
a13 food2  measure	ORNPYLNO
a13 food2  milk(-	PWKPNPPP
a13 food2  sweet()	NQLPVPPP
a13 food2  sweet(-	OMLPXPPP
a13 food2  unknown2	MONPXPPP
a13 food2  vegetable()	MNQPUPPP
a13 food2 and chatter	MOOPWPPP
a13 food2 and food2	MLSOVOOO
a13 food2 and vegetable()	QJQPTPPP
a13 food2 colon food3	OOUPNPPP
a13 food2 comma #unit	OPPPPRTL
a13 food2 comma vegetable()	OKOPWPPP
a13 food2 with food2	MONPWPPP
a13 food2 with fruit()	PJNPXPPP
a13 food3  #01	PPOPQUKO
a13 food3  #03	VOPPPONP
a13 food3  #04	MOUPQPOP
a13 food3  bread()	MMQOWPPP
a13 food3  cafe(-	PGOP[PPP
a13 food3  cured()	RJLUSPPP
a13 food3  dish()	TIQPSPPP
a13 food3  drink(-	PUPPKPPP
a13 food3  food2	PNOPTPPP
a13 food3  food3	QQKOWOOO
a13 food3  grain(-	PUOPLPPP
a13 food3  sauce()	OKNTTPPP
a13 food3  sweet()	QMNPTPPP
a13 food3  vegetable()	ORUPIPPP
a13 food3 comma #w0	NPPPPOUO
a13 food3 with drink(-	PKVPOPPP
a13 food3 with grain()	PMUPNPPP
a13 fruit()  #04	SOOPMPRP
a13 fruit()  #exact	KOOPLYUL
a13 fruit()  bread()	PIOPXPPP
a13 fruit()  detail	ZPKPMPPP
a13 fruit()  dish()	OMOPUPPP
a13 fruit()  drink()	ONMPWPPP
a13 fruit()  food3	OTKOSPOP
a13 fruit()  measure	POSPUOIQ
a13 fruit()  nut(-	PQNPRPPP
a13 fruit()  potato(-	PXNPJPPP
a13 fruit()  sauce()	PMHP\\PPP
a13 fruit()  shake(-	PMNPVPPP
a13 fruit()  spice()	OMPPUPPP
a13 fruit()  sugar()	QOIPXPPP
a13 fruit()  sweet()	OPKPWPPP
a13 fruit() and chatter	ZOOPJOPP
a13 fruit() colon #exact	OPPPPOWL
a13 fruit() colon food3	OOMPVPPP
a13 fruit() comma chatter	]PGPMPPP
a13 fruit() comma detail	VOTPIPPP
a13 fruit() comma food1	[ONPJPPP
a13 fruit() comma food2	UOVPGPPP
a13 fruit() comma measure	QOMPMSYK
a13 fruit() comma unknown2	WOLPPPPP
a13 fruit() with cheese()	PTLPPPPP
a13 fruit() with spice()	OXJPOPPP
a13 fruit() with sugar()	OMTPPPPP
a13 fruit(-  fruit-)	OMNPWPPP
a13 fruit-)  drink(-	PUOPMPPP
a13 grain()  bread()	OKNPXPPP
a13 grain()  chatter	XORPIPPP
a13 grain()  dish(-	PULPOPPP
a13 grain()  fish()	PQTPKPPP
a13 grain()  food2	KNPPXPPP
a13 grain()  fruit()	PMVPNPPP
a13 grain()  grain()	NOJPYQPP
a13 grain()  milk()	PLMPXPPP
a13 grain()  sauce()	OVTPFPPP
a13 grain()  sauce(-	PUNPMPPP
a13 grain()  soup(-	PVOPLPPP
a13 grain()  unknown2	ZNOPKPPP
a13 grain()  vegetable()	OWOPKPPP
a13 grain() and food2	NTRPMPPP
a13 grain() and sauce()	PLVPNPPP
a13 grain() colon detail	NNWPMPPP
a13 grain() comma detail	POTPMPPP
a13 grain() stop measure	POMPPOLY
a13 grain() with food2	UOLPPPPP
a13 grain() with sauce(-	PVNPMPPP
a13 grain(-  grain-)	QPKOWPOO
a13 grain-)  #01	PPPPOMTP
a13 grain-)  #unit	OPPPPJ[L
a13 grain-)  meat()	PWKPNPPP
a13 grain-) comma detail	KOTPRPPP
a13 grain-) with sauce()	POLPVPPP
a13 grain-) with sauce(-	PNNPUPPP
a13 grain-) with vegetable()	PLMPXPPP
a13 measure  #03	PPOPVNNP
a13 measure  cheese()	UMOPPPPP
a13 measure  energy	MOOPOPUQ
a13 measure  food3	KYRPLPPP
a13 measure  measure	RONONOQT
a13 measure  sauce()	MRSOOPPP
a13 measure  unknown3	POMPTPPP
a13 measure  vegetable()	MPQPSPPP
a13 measure with spice()	PLUPPPPP
a13 meat()  #exact	NPPPONWO
a13 meat()  bean(-	PIQPWPPP
a13 meat()  cafe(-	PUMPNPPP
a13 meat()  dish()	QLIP[PPP
a13 meat()  fish()	PPUPLPPP
a13 meat()  grain()	PPQPQOPP
a13 meat()  grain(-	PTSPJPPP
a13 meat()  measure	OOVORLOO
a13 meat()  sandwich()	OKNPWPPP
a13 meat()  sauce()	PKNPXPPP
a13 meat()  soup()	OLLPYPPP
a13 meat()  unknown3	POUOOPOP
a13 meat() and chatter	YNLPOPPP
a13 meat() and cheese()	OHRPXPPP
a13 meat() and detail	QMSPOPPP
a13 meat() and food2	MMTPTPPP
a13 meat() and meat()	POJPXPPP
a13 meat() and vegetable()	PMOPVPPP
a13 meat() and vegetable(-	PVMPMPPP
a13 meat() comma detail	QOIQWPPP
a13 meat() comma food3	MOZPJPPP
a13 meat() comma unknown3	LUQPOPPP
a13 meat() with food3	MLYPOPPP
a13 meat() with vegetable()	OSLPRPPP
a13 meat(-  meat-)	MOOPVPOP
a13 meat-)  #02	OPPPOIZP
a13 meat-)  #exact	MPPPMOYO
a13 meat-)  #unit	OOOPOI[O
a13 meat-)  #w0	OOOPNOYN
a13 meat-)  detail	QPWPIPPP
a13 meat-)  food1	JTOPTPPP
a13 meat-)  food2	NNQPSPPP
a13 meat-)  potato(-	OXLPNPPP
a13 meat-)  sandwich()	ONNPVPPP
a13 meat-)  unknown1	WPOPKPPP
a13 meat-)  vegetable()	PXQPHPPP
a13 meat-)  vegetable(-	PZMPJPPP
a13 meat-) comma chatter	PPTPNPPP
a13 meat-) comma dish(-	PUMPNPPP
a13 meat-) comma meat()	PMLPXPPP
a13 meat-) with a	NPPPNTPP
a13 meat-) with food2	NLWPOPPP
a13 meat-) with grain()	OOMPUPPP
a13 meat-) with potato()	PSLPRPPP
a13 meat-) with vegetable(-	PWJPOPPP
a13 milk()  cafe(-	PMPPTPPP
a13 milk()  chatter	XPPPIPPP
a13 milk()  unknown1	WPPPKPPP
a13 milk-)  #exact	PPPPPLTP
a13 milk-)  cafe()	PINPYPPP
a13 milk-)  sugar()	PWMPLPPP
a13 milk-) and sugar(-	PVKPPPPP
a13 nut()  bread()	PKKP[PPP
a13 nut()  dish()	PNLPWPPP
a13 nut()  dish(-	PMOPTPPP
a13 nut()  food2	NNLOZPPP
a13 nut()  sauce()	ONIPZPPP
a13 nut()  spice()	PPMPTPPP
a13 nut()  sweet()	OKLP[PPP
a13 nut() comma sweet()	PMMPUPPP
a13 nut(-  nut-)	PMGO_OOO
a13 nut-)  #02	NPPPVNNP
a13 nut-)  cafe(-	PSPPMPPP
a13 nut-)  nut()	PMXPKPPP
a13 nut-)  sweet(-	PMOPTPPP
a13 nut-) and sugar(-	PNSPPPPP
a13 nut-) comma detail	OPKPVPPP
a13 nut-) comma unknown1	KPPPVPPP
a13 potato()  dish()	PKOPVPPP
a13 potato()  sauce(-	PUNPMPPP
a13 potato()  soup(-	PKOPVPPP
a13 potato-)  #01	VPPPOQKP
a13 potato-) comma detail	MOFP^PPP
a13 potato-) with sauce(-	PPKPUPPP
a13 powder()  detail	MNOPVPPP
a13 powder-) colon food3	NOJP[PPP
a13 sandwich()  bread()	PLKPZPPP
a13 sandwich()  cafe()	PVPPKPPP
a13 sandwich()  detail	UROPJPPP
a13 sandwich()  energy	OPPPOPTN
a13 sandwich()  meat()	PTTPHPPP
a13 sandwich()  unknown3	NMVVJPPP
a13 sandwich() and drink(-	PUPPLPPP
a13 sandwich() colon detail	NOVPMPPP
a13 sandwich() with bread(-	POIPXPPP
a13 sandwich() with detail	RNOPRPPP
a13 sandwich() with food2	ROIPWPPP
a13 sandwich() with food3	ONXPLPPP
a13 sandwich() with meat()	OKWPOPPP
a13 sandwich() with vegetable()	VJRPNPPP
a13 sandwich-)  #unit	NPPPPLXO
a13 sandwich-)  cafe(-	PWOPJPPP
a13 sandwich-)  egg()	PMTPNPPP
a13 sandwich-)  food3	MNYPLPPP
a13 sandwich-)  fruit()	OZKPLPPP
a13 sandwich-)  measure	SPNPMXJP
a13 sandwich-)  unknown2	WOOPJPPP
a13 sandwich-)  unknown3	UQNPNPPP
a13 sandwich-) colon #02	WPPPPMMP
a13 sandwich-) comma #w0	NOOPOOYM
a13 sandwich-) comma dish(-	PWLPNPPP
a13 sandwich-) comma unknown3	JPVPPPPP
a13 sandwich-) with bread(-	POVPMPPP
a13 sandwich-) with detail	RMSOQPPP
a13 sandwich-) with dish()	PMSPPPPP
a13 sandwich-) with sauce()	PMTPOPPP
a13 sandwich--  sandwich-)	OIJO\`POP
a13 sauce()  dish()	PMOPUPPP
a13 sauce()  fish()	OJMPZPPP
a13 sauce()  food2	VNOPNPPP
a13 sauce()  fruit()	PXOPIPPP
a13 sauce()  grain()	PKNPWPPP
a13 sauce()  measure	NOOPRVKR
a13 sauce()  meat()	PSIPUPPP
a13 sauce()  milk(-	PMVPNPPP
a13 sauce()  soup()	PPJPVPPP
a13 sauce()  unknown3	RNNOTPPP
a13 sauce()  vegetable(-	PXNPJPPP
a13 sauce() and sugar()	PULSMPPP
a13 sauce() and vegetable()	NTSPKPPP
a13 sauce() with a	OPPPMUPP
a13 sauce() with detail	PNTPOPPP
a13 sauce() with dish(-	PSMPPPPP
a13 sauce() with grain()	OTKPRPPP
a13 sauce() with vegetable()	ORNPRPPP
a13 sauce(-  sauce-)	QQQOPPOP
a13 sauce-)  #unit	OPPPPQKU
a13 sauce-)  bread()	OJMPZPPP
a13 sauce-)  cheese()	PWQPIPPP
a13 sauce-)  sweet(-	PNNPTPPP
a13 sauce-)  unknown3	JSOPUPPP
a13 sauce-) and vegetable()	PKNPWPPP
a13 sauce-) comma #unit	NPPPPMKZ
a13 sauce-) comma grain(-	PWJPPPPP
a13 sauce-) with a	VPPPOLPP
a13 seller  #04	POOPUPNP
a13 seller  #w0	NPOPSKVP
a13 seller  cafe(-	PMPPTPPP
a13 seller  chatter	JNNP[PPP
a13 seller  detail	NLMP[PPP
a13 seller  dish(-	OKOPXPPP
a13 seller  fish()	PNNPTPPP
a13 seller  food1	LMOPXPPP
a13 seller  food2	KMNP[PPP
a13 seller  food3	MKSPWPOP
a13 seller  measure	JNOPYQNP
a13 seller  meat(-	PJLP[PPP
a13 seller  sandwich(-	OKLP[PPP
a13 seller  sweet(-	NLNPXPPP
a13 seller  unknown1	JOOPYPPP
a13 seller  unknown2	MOPPUPPP
a13 seller  unknown3	JNOPYPPP
a13 seller  vegetable(-	PIOPXPPP
a13 shake()  chatter	SPPPMPPP
a13 shake()  fruit()	PMVPMPPP
a13 shake() comma detail	OPLPUPPP
a13 shake() with milk()	PKVPOPPP
a13 shake-)  food2	RPTPJPPP
a13 shake-)  sweet()	ONTPNPPP
a13 snack()  chatter	VQOPJPPP
a13 snack()  measure	POOPNUQO
a13 snack()  snack(-	PINPYPPP
a13 snack()  sweet(-	N[LPLPPP
a13 snack()  vegetable(-	PVMPMPPP
a13 snack() and cheese()	PSPPMPPP
a13 snack() comma detail	MPTPOPPP
a13 snack-)  chatter	[ONPIPPP
a13 snack-)  measure	RPQPLORP
a13 snack-)  sauce()	UROPJPPP
a13 snack-)  sugar()	PNLPVPPP
a13 snack-) with nut(-	PUMPOPPP
a13 snack--  snack-)	OMJP\\POP
a13 soup()  #01	OPXPONMP
a13 soup()  #unit	OPOPOVMP
a13 soup()  chatter	^OOPEPPP
a13 soup()  detail	RRTPIPPP
a13 soup()  egg(-	PTOPMPPP
a13 soup()  grain()	TQQPLPOP
a13 soup()  measure	QPQPLRQP
a13 soup()  meat()	PVSPGPPP
a13 soup()  soup()	VRMSHPPP
a13 soup()  unknown1	YOOPJPPP
a13 soup()  unknown3	URRSDPPP
a13 soup()  vegetable()	PQWPHPPP
a13 soup() comma chatter	VPMPMPPP
a13 soup() comma soup(-	PIYPOPPP
a13 soup() stop detail	UOOPMPPP
a13 soup(-  soup-)	OKTOVPOO
a13 soup(-  soup--	OOOOWOOO
a13 soup-)  #01	OPPPOXIP
a13 soup-)  #02	OPUPOSKP
a13 soup-)  chatter	TNWPHPPP
a13 soup-)  measure	RPSPJNSP
a13 soup-)  spice()	MOWPMPPP
a13 soup-)  unknown1	YPNPKPPP
a13 soup-)  unknown3	[MQOHPPP
a13 soup-) comma chatter	XPMPLPPP
a13 soup-) comma detail	VOIPRPPP
a13 soup-) with aunit	KPPPPVPP
a13 soup-) with detail	MQVONOPP
a13 soup-) with dish()	PMTPOPPP
a13 soup-) with soup()	NNUPOPPP
a13 soup-) with sweet()	PJVPPPPP
a13 soup-) with unknown3	VNNPPPPP
a13 soup--  soup--	POOPSPPP
a13 spice()  drink()	PLOPVPPP
a13 spice()  fruit()	PSKPRPPP
a13 spice()  measure	POMPVNMS
a13 spice()  meat()	PMHPZPPP
a13 spice()  sauce()	POHPZPPP
a13 spice()  unknown2	TOOPNPPP
a13 spice() and aunit	XPPPPJOP
a13 spice() comma #02	VPPPPLPP
a13 spice() comma chatter	KPVPOPPP
a13 spice(-  spice-)	NILP^POP
a13 sugar()  #02	NPPPOQKX
a13 sugar()  fat()	PLNPWPPP
a13 sugar()  food2	PNNPUPPP
a13 sugar()  measure	QOOPLNXP
a13 sugar()  sauce()	PMNPVPPP
a13 sugar()  sweet()	ZMRPHPPP
a13 sugar() and #01	OPPPPLVP
a13 sugar() comma #exact	OPPPPOVL
a13 sugar() with a	MPPPWMPP
a13 sugar() with detail	MWMPOPPP
a13 sugar() with sweet()	VNOPNPPP
a13 sugar(-  sugar-)	RMLOWPPP
a13 sweet()  #01	OPPPOLWP
a13 sweet()  #exact	SPPPQISO
a13 sweet()  #unit	NPOPOI^N
a13 sweet()  #w2	OONPNOWP
a13 sweet()  a	TPPPNOPP
a13 sweet()  cafe(-	POOPTPPP
a13 sweet()  detail	POPPRPPP
a13 sweet()  egg(-	PJYPNPPP
a13 sweet()  fruit()	OJXPOPPP
a13 sweet()  milk()	PVMPMPPP
a13 sweet()  sweet()	SLVPKPPP
a13 sweet()  sweet(-	PIQPVPPP
a13 sweet()  unknown1	XPOPJPPP
a13 sweet()  yogurt()	PMPPTPPP
a13 sweet() and cafe()	PSPPNPPP
a13 sweet() and vegetable()	PVKPPPPP
a13 sweet() comma chatter	JPOPYPPP
a13 sweet() comma detail	SNGPYPPP
a13 sweet() with chatter	[MMPLPPP
a13 sweet() with sugar()	NLVPPPPP
a13 sweet() with sweet(-	PJXPNPPP
a13 sweet(-  sweet--	OONOWOOO
a13 sweet(- and sweet-)	ONPOUOOO
a13 sweet(- with sweet-)	OJMP[PPP
a13 sweet-)  #01	NOOPNOWP
a13 sweet-)  #02	TPOPSMNP
a13 sweet-)  #unit	OPOPOJ[O
a13 sweet-)  bean(-	PMVPMPPP
a13 sweet-)  chatter	XSMPJPOP
a13 sweet-)  food1	WPPPIPPP
a13 sweet-)  measure	LOVPNQQO
a13 sweet-)  nut()	OLXPMPPP
a13 sweet-)  sauce(-	PLOPVPPP
a13 sweet-)  sugar()	OIQPWPPP
a13 sweet-)  sugar(-	PJPPVPPP
a13 sweet-)  sweet()	OKPPWPPP
a13 sweet-)  sweet(-	TITPOPPP
a13 sweet-)  unknown3	^NMPHPPP
a13 sweet-) colon #exact	PPPPPQQN
a13 sweet-) comma #unit	NPOPOOYL
a13 sweet-) comma measure	POMONOXO
a13 sweet-) with chatter	YOLONPPP
a13 sweet-) with food1	NRNPTPPP
a13 sweet-) with fruit()	NJXPPPPP
a13 sweet-) with nut()	PKPPVPPP
a13 sweet-) with sweet(-	PYHPOPPP
a13 sweet--  sweet-)	OMQPUPOP
a13 unknown1  #01	TPPOTLMP
a13 unknown1  #05	VOOOPOON
a13 unknown1  a	WOPPPKPP
a13 unknown1  alcohol()	SPPNPPPP
a13 unknown1  bread()	MNMVRPPP
a13 unknown1  chatter	KOPSUPOP
a13 unknown1  cheese()	LONWQPPP
a13 unknown1  detail	LSKUQPPP
a13 unknown1  dish()	ONPSPPPP
a13 unknown1  fat()	JMOXSPPP
a13 unknown1  fish(-	OPMTPPPP
a13 unknown1  food2	LMNXRPOP
a13 unknown1  food3	LONWQPPP
a13 unknown1  fruit()	TPOMPPPP
a13 unknown1  grain()	QNLTRPPP
a13 unknown1  measure	RTOSQINP
a13 unknown1  sauce()	KNNUSPPP
a13 unknown1  sauce(-	NMMXPPPP
a13 unknown1  snack()	PNMWOOPP
a13 unknown1  unknown3	KOPWPPPP
a13 unknown1  vegetable()	UMLSPPPP
a13 unknown1 comma vegetable()	ULOPPPPP
a13 unknown2  #03	TOPPSOLP
a13 unknown2  dish(-	LUPPPPPP
a13 unknown2  drink()	TOJNVPPP
a13 unknown2  energy	WPPPPPLN
a13 unknown2  fish()	JQRTOPPP
a13 unknown2  grain()	RMNRPROP
a13 unknown2  measure	PNOPQQQO
a13 unknown2  meat()	SOKOTPPP
a13 unknown2  potato()	SLNSOROP
a13 unknown2  snack()	ULOOROPO
a13 unknown2  unknown2	PNNPUPPP
a13 unknown2 and unknown2	KNNPZPPP
a13 unknown2 with detail	MNVPOPPP
a13 unknown2 with food2	PMUPOPPP
a13 unknown2 with food3	MNWPOPPP
a13 unknown2 with fruit()	PKUPPPPP
a13 unknown2 with nut(-	PIXPPPPP
a13 unknown3  #03	TOPPTMNP
a13 unknown3  #04	ZOOOPNMO
a13 unknown3  #w1	WPPPPMNP
a13 unknown3  #w3	UNPPNNRP
a13 unknown3  aunit	QUPPPLOP
a13 unknown3  bread()	TTOPJPPP
a13 unknown3  dish()	SOJPTPPP
a13 unknown3  drink()	NKOVRPPP
a13 unknown3  fish(-	PLNPUPPP
a13 unknown3  food3	QKKO[POO
a13 unknown3  nut()	LOOVQPPP
a13 unknown3  sandwich()	NXPPJPPP
a13 unknown3  sauce()	KLTRSPPP
a13 unknown3  snack()	WIQOQPPP
a13 unknown3  soup()	LMRNXPPP
a13 unknown3  sugar()	MOLOYPPP
a13 unknown3 colon food3	NOXPLPPP
a13 unknown3 with alcohol()	WKOPPPPP
a13 unknown3 with chatter	WNNPNPPP
a13 vegetable()  #exact	LPPPNORU
a13 vegetable()  #unit	OPOPOXKQ
a13 vegetable()  #w0	OUMPNVMO
a13 vegetable()  #w1	UPPPOOMP
a13 vegetable()  bean()	POUPLPPP
a13 vegetable()  cafe()	OTOPNPPP
a13 vegetable()  chatter	RRNPOPPP
a13 vegetable()  dish()	OGQPYPPP
a13 vegetable()  drink(-	PLPPUPPP
a13 vegetable()  energy	PPPPOPKW
a13 vegetable()  grain()	ONTPPPPP
a13 vegetable()  measure	PQNOUPMP
a13 vegetable()  nut(-	PSSPKPPP
a13 vegetable()  sandwich()	OMNPVPPP
a13 vegetable()  sandwich(-	PJOPXPPP
a13 vegetable()  sauce(-	PRRPMPPP
a13 vegetable()  unknown1	YPNPKPPP
a13 vegetable()  unknown2	SOUPIPPP
a13 vegetable()  vegetable()	OIUPTPPP
a13 vegetable() and a	KPPPPWOP
a13 vegetable() and cheese()	OGTPXPPP
a13 vegetable() and dish(-	OIQPXPPP
a13 vegetable() and food2	WOLPNPPP
a13 vegetable() and sauce()	OSTOLPPP
a13 vegetable() and sauce(-	ONUOOPPP
a13 vegetable() comma food2	MONPXPPP
a13 vegetable() comma sauce()	OMSPRPPP
a13 vegetable() comma unknown2	HP[PNPPP
a13 vegetable() stop #exact	OPPPPOVM
a13 vegetable() with bread()	OLOPWPPP
a13 vegetable() with detail	NMXPNPPP
a13 vegetable() with sauce()	SRJPQPPP
a13 vegetable() with spice()	PXMPLPPP
a13 vegetable(-  vegetable-)	NPLOYOOO
a13 vegetable(-  vegetable--	NONOYOOO
a13 vegetable-)  #01	PPPPOVKP
a13 vegetable-)  #02	OPPPPVKP
a13 vegetable-)  #exact	NPPPNOWO
a13 vegetable-)  chatter	\\MNPJPPP
a13 vegetable-)  detail	XUJPJPPP
a13 vegetable-)  food3	KNSPUPPP
a13 vegetable-)  fruit()	PVNPLPPP
a13 vegetable-)  grain(-	PXKPNPPP
a13 vegetable-)  measure	OOOPNWOP
a13 vegetable-)  sauce(-	PSMPPPPP
a13 vegetable-)  unknown3	PVOPKPPP
a13 vegetable-)  vegetable()	PTSPIPPP
a13 vegetable-)  yogurt()	PWNPKPPP
a13 vegetable-) and soup(-	PMPPTPPP
a13 vegetable-) comma chatter	PPXPIPPP
a13 vegetable-) comma vegetable()	OLWPOPPP
a13 vegetable-) with dish(-	POKPVPPP
a13 vegetable-) with fat()	OTSPIPPP
a13 vegetable-) with sauce()	NZJPNPPP
a13 vegetable-) with spice()	PKVPOPPP
a13 vegetable--  vegetable-)	OKMPYPPP
a13 yogurt()  #05	LOOPTPRP
a13 yogurt()  #exact	UPPPTPHP
a13 yogurt()  cafe()	PUOPLPPP
a13 yogurt()  detail	KNQPWPPP
a13 yogurt()  energy	NPPPOPTO
a13 yogurt()  fruit()	OUPPLPPP
a13 yogurt() with cereal()	OWLPNPPP
a13 yogurt(-  yogurt-)	JTNPTPPP
a13 yogurt-)  #02	PPPPPUKP
a13 yogurt-)  #exact	OPPPOJXO
a13 yogurt-)  fruit()	OJYPNPPP
a13 yogurt-)  sweet()	PMZPIPPP
a14 #0.02  unknown3	XMOPPNOO
a14 #0/00  chatter	UNRONOQO
a14 #0/00  fruit()	ONOPOWOP
a14 #0/00  vegetable()	ONOONZMO
a14 #0/000 ^ ^	UOOPOPOP
a14 #01  alcohol()	POPPOWKP
a14 #01  bread()	NOOOOXJT
a14 #01  bread(-	MOPPO^GP
a14 #01  chatter	VPOOOKRO
a14 #01  cheese()	VPPPPIQP
a14 #01  dish(-	LOOOP[LO
a14 #01  egg(-	OPPPO[IP
a14 #01  food2	MOPPPQTP
a14 #01  fruit()	NOOOQWMO
a14 #01  snack()	OPPPPXJP
a14 #01  soup(-	RPPPPJUP
a14 #01  sweet()	MNOOOXOO
a14 #01  sweet(-	MMPOO[MO
a14 #01  vegetable()	MOOPOVPP
a14 #01  vegetable(-	NOPPOWMP
a14 #01 colon #01	TOPPPMPP
a14 #01 stop dish(-	SOPPPNPP
a14 #01size  bread()	PPOPOYJP
a14 #02  alcohol(-	KMPPO]NO
a14 #02  bread()	ROOPMZIP
a14 #02  bread(-	LNPPN]LP
a14 #02  cafe()	ZOPPPGPP
a14 #02  cafe(-	SPPPOHWP
a14 #02  chatter	YLPOOLRO
a14 #02  cheese()	MMOPMWSP
a14 #02  cured(-	MOPPP]GP
a14 #02  detail	MNOPRVNO
a14 #02  dish()	JNOOR^JO
a14 #02  dish(-	LQPPQWMO
a14 #02  egg()	NROPNWLP
a14 #02  egg(-	NXPPOMNP
a14 #02  energy	WPPPPJPP
a14 #02  fish(-	KOPPPWPP
a14 #02  food1	SOPPTINS
a14 #02  grain()	NPPPPJYP
a14 #02  meat(-	JNPPP\\LP
a14 #02  potato()	MPPPOQTP
a14 #02  potato(-	NOPPPWMP
a14 #02  sauce()	OPPPOH[P
a14 #02  sauce(-	OPPPPKVP
a14 #02  snack()	LOOPNYOO
a14 #02  snack(-	SMPPOWLP
a14 #02  sugar()	MPPPPTPP
a14 #02  sweet()	MNOPOURP
a14 #02  sweet(-	MNPPO_JO
a14 #02  unknown1	YOOPQHQO
a14 #02  unknown3	WNSONPKO
a14 #02 stop fruit()	VPPPONNP
a14 #02 stop vegetable()	UOPPONPP
a14 #02size ^ ^	OOOPPOTP
a14 #03  chatter	YQOONKOO
a14 #03  detail	JMOPR\\LP
a14 #03  dish()	OMOPOXOP
a14 #03  fish()	LOPPPXNP
a14 #03  food1	VPPPPPKP
a14 #03  meat(-	KMOPPZOP
a14 #03  nut()	JOOON_LO
a14 #03  seller	LNPPPWPP
a14 #03  snack(-	ONOONXNO
a14 #03  sugar()	NMPPPUPP
a14 #03 colon #04	WNPPONNP
a14 #03size  sweet()	LKOPO\\PP
a14 #04  food1	YLPPPMPP
a14 #04  food3	UQOONQNO
a14 #04  nut()	LMOPRWOP
a14 #04  snack(-	NLPPPXPP
a14 #04  soup(-	OVPPPMPP
a14 #04  unknown2	UOPPPNPP
a14 #04  unknown3	YMNOMPQO
a14 #05  cafe(-	XLPPPMPO
a14 #05  fruit()	PKPPPUPP
a14 #05  unknown1	[LOPOMOO
a14 #05  unknown3	OOOONTOT
a14 #exact  alcohol()	MPPPPXLP
a14 #exact  bean(-	OPPPPNTP
a14 #exact  chatter	UOPPOIPU
a14 #exact  cheese()	MPPPO^HN
a14 #exact  detail	QOPPTKSO
a14 #exact  fat()	NPPPOUOO
a14 #exact  fish()	LPPPOURO
a14 #exact  food3	LPPPPXMO
a14 #exact  fruit()	MPPPOSQP
a14 #exact  grain()	SPPPOUIP
a14 #exact  meat()	NPPPOWLP
a14 #exact  seller	PPPPPVKP
a14 #exact  sugar()	WPPPRLLP
a14 #exact  sweet(-	NOPPNTRO
a14 #exact  unknown1	TPPPOGUQ
a14 #exact  unknown2	OPPPOMUP
a14 #exact  unknown3	NPPPNZLO
a14 #exact  vegetable()	MOOPNTSO
a14 #exact  yogurt()	NPPPPYIP
a14 #exact comma #exact	IOPPOWSO
a14 #unit  #02	OPOPOMVP
a14 #unit  #unit	NPPPPLWP
a14 #unit  alcohol()	RMOPPXJP
a14 #unit  alcohol(-	NNPPPYKP
a14 #unit  bean()	NNOPPZLO
a14 #unit  bean(-	ONOPPXMP
a14 #unit  bread()	NNOPO\`GO
a14 #unit  bread(-	OOPPPXJP
a14 #unit  cafe()	NOLPOPZO
a14 #unit  cafe(-	OTPPPIVP
a14 #unit  cereal(-	OMPPPYLP
a14 #unit  cheese(-	PPPPPWIP
a14 #unit  cured()	OOPPPYIP
a14 #unit  cured(-	OOPPPXJP
a14 #unit  drink()	ROPPPLTP
a14 #unit  drink(-	POPPPJWP
a14 #unit  fat(-	OJPPPXOP
a14 #unit  food1	PPPPPWKP
a14 #unit  food2	MTOPOTNO
a14 #unit  food3	NLOPOVRO
a14 #unit  grain()	ONOPOXNO
a14 #unit  grain(-	OOPPPZIP
a14 #unit  meat(-	TNPPPSKP
a14 #unit  nut(-	OOPPPYKP
a14 #unit  powder()	MMOPOYOO
a14 #unit  sauce(-	NJPPPQXP
a14 #unit  seller	LLPPPZPP
a14 #unit  soup()	NOPPPI[P
a14 #unit  spice(-	PUPPOMOP
a14 #unit  sugar()	MSPPPMSP
a14 #unit  sweet()	MUPPPQNP
a14 #unit  sweet(-	MRPPPUNO
a14 #unit  unknown2	NNPPPWNO
a14 #unit ^ ^	QMNOOLTV
a14 #unit comma chatter	MOPPPNXO
a14 #unit with chatter	VOPPPLQP
a14 #w0  #w0	MVPPPLPQ
a14 #w0  bread()	MNNPO^KO
a14 #w0  bread(-	OOPPPXLO
a14 #w0  cafe()	SPPPPLRP
a14 #w0  cafe(-	OWPPPFUP
a14 #w0  chatter	QPNONNRU
a14 #w0  dish()	KONPO_KO
a14 #w0  dish(-	MNOPO^KO
a14 #w0  egg()	OOLPPYNP
a14 #w0  food2	OPSPSRMN
a14 #w0  fruit()	ONMPO\\LO
a14 #w0  grain()	RPWPOPJO
a14 #w0  meat()	OTPPTLNP
a14 #w0  potato()	NNMPO]MO
a14 #w0  sandwich()	JMPPPYPP
a14 #w0  sandwich(-	LNNPO^MO
a14 #w0  seller	KLPPPZPP
a14 #w0  sweet()	ONOPOURO
a14 #w0  sweet(-	MLOPOaJN
a14 #w0  unknown1	XOOPPNNO
a14 #w0  vegetable()	MNMOOVTO
a14 #w1  alcohol()	KOPPPXOP
a14 #w1  alcohol(-	LOPPPUPP
a14 #w1  chatter	XOOOOKQO
a14 #w1  detail	HNOPO]OO
a14 #w1  dish(-	KNOPN\\OP
a14 #w1  fruit()	IOOPO]NP
a14 #w1  measure	YNOONNNO
a14 #w1  sweet()	INOOO^NO
a14 #w1  unknown1	VPPPPLOP
a14 #w1  yogurt()	VPPPPJPP
a14 #w1 comma chatter	YOOOONLO
a14 #w1 with cured()	TPPPONOP
a14 #w1 with sugar()	PVPPPNMP
a14 #w2  alcohol()	PMPPPTPP
a14 #w2  alcohol(-	LLPPPYPP
a14 #w2  bean()	NOPPOVNP
a14 #w2  bread()	NNOONZMO
a14 #w2  chatter	SMOONQTO
a14 #w2  cheese()	NUPPPMPP
a14 #w2  detail	IQOOPTTO
a14 #w2  dish()	MNPPPWOP
a14 #w2  dish(-	JMOPO^NO
a14 #w2  egg()	LSMOOXNO
a14 #w2  energy	MOPPPMPX
a14 #w2  food3	VNOPRPKP
a14 #w2  fruit()	KKOOP^NO
a14 #w2  meat()	MOOOOXOP
a14 #w2  milk()	OXPPOKOP
a14 #w2  snack()	KNOOO\\NO
a14 #w2  snack(-	NOPPOVOP
a14 #w2  sweet()	WKPPPPOP
a14 #w2  unknown1	USPPPLNO
a14 #w2  unknown2	NUOPPPOP
a14 #w2  vegetable()	UOPPPNOP
a14 #w2 ^ ^	SNNONNTR
a14 #w2 comma unknown1	TPPPPPMP
a14 #w3  #w4	XOOPMNNP
a14 #w3  detail	MNPPPXOO
a14 #w3  dish()	LMPPPXOP
a14 #w3  dish(-	KNPPPYPP
a14 #w3  fish()	MNPPPVPP
a14 #w3  fish(-	LMPPPXPP
a14 #w3  fruit()	KMPPPXPP
a14 #w3  soup(-	OSPPSKOP
a14 #w3  unknown1	TPPPOOOP
a14 #w3  unknown2	NNOOPWOP
a14 #w3  unknown3	LQOONPXO
a14 #w4  nut()	PLPPPUPP
a14 #w5  chatter	ONOOOXOO
a14 a  alcohol()	IPPPNZOP
a14 a  bread(-	LOOPRUOO
a14 a  cafe()	NOPPNWOP
a14 a  cafe(-	IOOON\\OO
a14 a  chatter	OOOOQKXO
a14 a  cheese()	LOPPOWPP
a14 a  cured()	KPPPPWPP
a14 a  cured(-	KPPPOVPP
a14 a  drink()	IOPPN\\OP
a14 a  drink(-	NPPPOUPP
a14 a  egg()	MPPPOUPP
a14 a  egg(-	FPPPN_OP
a14 a  fat()	PWPPPIPP
a14 a  food1	TPPPOKRP
a14 a  fruit()	POOPNUOO
a14 a  potato(-	GPPPPZPP
a14 a  seller	LPPPOUPP
a14 a  snack()	HPPPPYPP
a14 a  sugar()	UPPPPLPP
a14 a  sweet(-	KPPPOXPP
a14 a  unknown1	XPPPPIPP
a14 a  unknown2	TOOOONQO
a14 a  vegetable(-	HOPPO\\OO
a14 a  yogurt()	HPPPOYPP
a14 a  yogurt(-	JPPPPVPP
a14 aexact  chatter	WOPPNNOP
a14 alcohol()  #exact	OWJPQPPP
a14 alcohol()  #unit	JXKPSPPP
a14 alcohol()  sugar()	OJXPOPPP
a14 alcohol() ^ ^	TRJNTPOP
a14 alcohol() and chatter	VJPPPPPP
a14 alcohol() and drink()	PNXPJPPP
a14 alcohol(-  alcohol-)	TRROMOOO
a14 alcohol(-  alcohol--	PMOUPPPP
a14 alcohol-)  drink()	PVPPJPPP
a14 alcohol-) ^ ^	PLLPZPOP
a14 alcohol-) with chatter	NNNPWPPP
a14 alcohol--  alcohol-)	ONOOWOOO
a14 asize  #w1	SONOOLVO
a14 asize  cafe(-	MOOONZOO
a14 asize  chatter	XNNOONQO
a14 asize  food2	MNPPPVOP
a14 asize  fruit()	NMPPPUPP
a14 asize  potato(-	OPPPPTOP
a14 asize  sweet(-	KKPPP[PP
a14 asize  unknown2	YOOOOLNO
a14 aunit  bread()	QOPPPROP
a14 aunit  cafe()	KPPPOXOP
a14 aunit  cafe(-	GOPPO[OP
a14 aunit  cereal()	LOPPPVOP
a14 aunit  cheese()	LOPPOWOP
a14 aunit  detail	POPOOUNO
a14 aunit  drink()	GPPPPZPP
a14 aunit  egg(-	VPPPPJPP
a14 aunit  food1	JPPPPYNP
a14 aunit  fruit()	IOPPO\\NP
a14 aunit  grain(-	LPPPPYMP
a14 aunit  nut(-	NPPPOVNP
a14 aunit  sauce()	KPPPPWOP
a14 aunit  sauce(-	IOPPPYPP
a14 aunit  snack()	GOPPP[OP
a14 aunit  snack(-	HOPPPZOP
a14 aunit  sweet(-	LOPPPVPP
a14 aunit  unknown1	WPPPPIPP
a14 aunit  unknown2	OOPPPTOP
a14 aunit  vegetable()	IRPPPVPP
a14 aunit  vegetable(-	ZOPPOJOP
a14 aunit  yogurt()	KPPPPVPP
a14 aunit  yogurt(-	KPPPPVPP
a14 bean()  chatter	UISOQPPP
a14 bean()  cheese()	OVQPJPPP
a14 bean()  dish()	LLQOWPPP
a14 bean()  dish(-	NJNPZPPP
a14 bean()  grain()	NNVPMPPP
a14 bean()  sauce()	ONPPSPPP
a14 bean()  unknown1	QJUPOPPP
a14 bean() ^ ^	SVIOPPOP
a14 bean() and #unit	POTPNPPP
a14 bean() comma #unit	POVPKPPP
a14 bean(-  bean--	RRMOROOO
a14 bread()  #01	OKPPVPPP
a14 bread()  #02	PMSPQPPP
a14 bread()  #exact	OVPPLPPP
a14 bread()  chatter	RPMOTPPP
a14 bread()  dish()	UIRPPPPP
a14 bread()  drink(-	PUOPKPPP
a14 bread()  egg()	PSSPJPPP
a14 bread()  sandwich()	OLMPXPPP
a14 bread()  sweet()	UKOPQPPP
a14 bread()  vegetable()	L_PPFPPP
a14 bread() ^ ^	MQOOWONO
a14 bread() and fat()	PUKPPPPP
a14 bread() comma #exact	UOKPRPPP
a14 bread() stop aunit	RNPPPPPP
a14 bread() with #02	OMPPTPPP
a14 bread() with fat()	K[OPLPPP
a14 bread() with food2	PULPPPPP
a14 bread() with vegetable(-	OKYONPPP
a14 bread(-  bread--	NSRPOOPP
a14 cafe()  #01	JWPPPPPP
a14 cafe()  #02	MWPPLPPP
a14 cafe()  #unit	MONPWPPP
a14 cafe()  cafe()	LRTPNPPP
a14 cafe()  detail	LWLPQPPP
a14 cafe()  energy	UKPPPPPP
a14 cafe()  fat()	WLNPPPPP
a14 cafe()  food2	XGQPPPPP
a14 cafe()  seller	UJPPQPPP
a14 cafe()  unknown1	OPOPRPPP
a14 cafe() comma #exact	RQLPRPPP
a14 cafe() comma chatter	QOSOPOOO
a14 cafe() comma detail	NOJO[POO
a14 cafe() stop chatter	LUPPPPPP
a14 cafe() with milk()	NVNPOPPP
a14 cafe(-  cafe-)	OTROPNOO
a14 cafe-)  #exact	PMLPXPPP
a14 cereal()  chatter	MULRROOP
a14 cereal()  food2	OPLPUPPP
a14 cereal()  fruit()	PSSPKPPP
a14 cereal()  grain()	XHPPPPPP
a14 cereal()  milk()	OOVPLPPP
a14 cereal()  nut(-	ONVPMPPP
a14 cereal()  unknown2	UJOPRPPP
a14 cereal-)  #exact	POKPVPPP
a14 chatter  #0/00	ZNOPJPPP
a14 chatter  #01	]LNOKPPP
a14 chatter  #05	ZJPPMPPP
a14 chatter  #exact	ZISOMOPP
a14 chatter  #unit	_IMOMOOO
a14 chatter  #w1	VLOPQPPP
a14 chatter  #w2	]IOPMPPP
a14 chatter  #w3	XOOPKPPP
a14 chatter  a	^LMOMOOO
a14 chatter  alcohol()	XGOPRPPP
a14 chatter  aunit	cIMOJOOO
a14 chatter  bean()	UNOPNPPP
a14 chatter  cafe(-	G\\OPOOPP
a14 chatter  chatter	XQTNLNNN
a14 chatter  cheese()	LOUPRPPP
a14 chatter  detail	JQUQQOOO
a14 chatter  egg(-	UMPPPPPP
a14 chatter  energy	_DPPPOPP
a14 chatter  fat()	HXQPPPPP
a14 chatter  food1	QPMPSPPP
a14 chatter  food3	JYQPNPPP
a14 chatter  fruit()	SROPNOPP
a14 chatter  meat(-	[JMPOPPP
a14 chatter  milk()	LTRPOPPP
a14 chatter  nut()	QLWPMPPP
a14 chatter  nut(-	WJPPPPPP
a14 chatter  sandwich()	LVOPPPPP
a14 chatter  seller	]ONPGPPP
a14 chatter  soup()	TJRPQPPP
a14 chatter  sugar()	WNROKPPP
a14 chatter  unknown1	YNMPOOOO
a14 chatter  unknown2	WLTOMOOO
a14 chatter  unknown3	\\OLOLOOP
a14 chatter  vegetable(-	XMOPMPPP
a14 chatter comma chatter	RNUONOOO
a14 chatter comma detail	MPOPVPPP
a14 chatter line #01	XMLPPPPP
a14 chatter line #exact	MPUPNPPP
a14 chatter with #02	TOOPNPPP
a14 chatter with #exact	ROQPNPPP
a14 chatter with #unit	ZOOPIPPP
a14 chatter with bread()	VNOPNPPP
a14 chatter with cheese()	POOPQPPP
a14 chatter with detail	ZKNPMPPP
a14 chatter with fruit()	UONPOPPP
a14 chatter with grain(-	TPOPNPPP
a14 chatter with meat()	YOOPKPPP
a14 chatter with sugar()	UOMPOPPP
a14 chatter with sweet()	RTNPMPPP
a14 chatter with sweet(-	VOOPKPPP
a14 cheese()  #exact	OYKPMPPP
a14 cheese()  #w0	OSRPMPPP
a14 cheese()  bean()	PLVPOPPP
a14 cheese()  dish()	NKLPZPPP
a14 cheese()  egg(-	PLNPWPPP
a14 cheese()  food2	SJMPVPPP
a14 cheese()  fruit()	OZMPJPPP
a14 cheese()  sandwich()	NLKP[PPP
a14 cheese()  snack()	PVOPKPPP
a14 cheese()  unknown2	TLPPPPPP
a14 cheese()  unknown3	OGPPZPPP
a14 cheese() and #02	MVNPOPPP
a14 cheese() and aunit	OYJPOPPP
a14 cheese() and sugar()	PTMPPPPP
a14 cheese() and vegetable()	MMVPPPPP
a14 cheese() comma #exact	PQOOQPPP
a14 cheese() with unknown3	PPHPYPPP
a14 cheese(-  cheese--	OXLOOPPP
a14 cured()  #exact	PULPOPPP
a14 cured()  chatter	SOPOPPPP
a14 cured()  cheese()	PHWPRPPP
a14 cured()  cured()	UMQPMPPP
a14 cured()  dish()	OINPZPPP
a14 cured()  food2	TSNPLPPP
a14 cured()  sandwich()	PKOPVPPP
a14 cured() ^ ^	OQRRMPOP
a14 cured() and cured()	PLUPPPPP
a14 cured() and sauce()	PJXPOPPP
a14 cured() comma cheese()	MMXNOPPP
a14 detail  #01	MNSPSPPP
a14 detail  #04	WKPPNPPP
a14 detail  #exact	SH[OKPPP
a14 detail  #unit	UMPPOPPP
a14 detail  #w1	WNOPLPPP
a14 detail  alcohol()	RRPPKPPP
a14 detail  alcohol(-	VJPPPPPP
a14 detail  aunit	YJOPOPPP
a14 detail  bread(-	SMRPPPPP
a14 detail  cafe()	O^JOKPPP
a14 detail  cafe(-	MUNPQPPP
a14 detail  cereal()	FXOPTPPP
a14 detail  chatter	[KOOOOOO
a14 detail  cheese()	KVQOPPPP
a14 detail  cheese(-	RSKPQPPP
a14 detail  detail	KSTPQOOO
a14 detail  dish(-	QMOOUOPP
a14 detail  drink()	LTTONOPP
a14 detail  drink(-	KZKOQPPP
a14 detail  egg(-	SRMPOPPP
a14 detail  fat()	MXNPMPPP
a14 detail  fish()	KUUOMPPP
a14 detail  food1	ONJO[PPP
a14 detail  food2	LUMOUOPP
a14 detail  fruit()	LXQONOOO
a14 detail  grain()	M]IOOPOP
a14 detail  measure	ORJTRPPP
a14 detail  meat()	MNXOQOOO
a14 detail  meat(-	MXMPOOPP
a14 detail  nut()	IPVOSOPP
a14 detail  potato(-	WJPPOPPP
a14 detail  sandwich()	QLOPUPPP
a14 detail  sauce(-	NQUPLPPP
a14 detail  shake(-	KVPPPPPP
a14 detail  snack(-	GVQPRPPP
a14 detail  spice()	GYPPPPPP
a14 detail  sweet()	KMROWOPP
a14 detail  unknown1	YIORNPPP
a14 detail  unknown2	]IMPNPPP
a14 detail  vegetable()	L[ONOOOO
a14 detail  vegetable(-	J]IPPPPP
a14 detail  yogurt()	MNLPYPPP
a14 detail  yogurt(-	MTOPQPPP
a14 detail and unknown2	PPUPLPPP
a14 detail colon food2	OPIPXPPP
a14 detail comma #unit	ROVPJPPP
a14 detail comma a	MPVPMPPP
a14 detail comma detail	NNROTPPP
a14 detail comma unknown2	TLQPOPPP
a14 detail stop #unit	NPTPOPPP
a14 detail stop chatter	VMNPQPPP
a14 detail with alcohol(-	UONPOPPP
a14 detail with aunit	QORTKPPP
a14 detail with bread()	YOLPLPPP
a14 detail with cured()	XOKPOPPP
a14 detail with food2	XOMPMPPP
a14 detail with grain()	XOLPNPPP
a14 detail with nut()	TOMPPPPP
a14 detail with sauce()	[OKPLPPP
a14 detail with unknown3	VPMPNPPP
a14 detail with vegetable()	SOMPSPPP
a14 dish()  #03	JUPPQPPP
a14 dish()  #exact	OUIPSPPP
a14 dish()  chatter	OQSOPOOO
a14 dish()  dish()	KKXOTPPP
a14 dish()  dish(-	NQOPRPPP
a14 dish()  energy	UKPPPPPP
a14 dish()  fish()	UGTPPPPP
a14 dish()  food2	TJSPOPPP
a14 dish()  grain(-	PHOPYPPP
a14 dish()  meat()	KURPPPPP
a14 dish()  meat(-	VIQPOPPP
a14 dish()  snack()	UIPPRPPP
a14 dish()  spice()	PZHPOPPP
a14 dish() and detail	PMXPKPPP
a14 dish() and egg()	PLTPPPPP
a14 dish() and food3	ULOPPPPP
a14 dish() and sauce(-	PWKPOPPP
a14 dish() comma detail	RKNPUPPP
a14 dish() comma vegetable()	MQWPKPPP
a14 dish() stop chatter	YNNPLPPP
a14 dish() with #unit	KSRPPPPP
a14 dish() with chatter	MQRPPPPP
a14 dish() with vegetable()	UTJPMPPP
a14 dish(-  dish-)	UNQOSMNN
a14 dish(-  dish--	OVOOOOOO
a14 dish-)  #01	PLNPVPPP
a14 dish-)  #exact	UMLPSPPP
a14 dish-)  chatter	OTLOTOOO
a14 dish-)  dish(-	PGKP_PPP
a14 dish-)  food3	PLKPYPPP
a14 dish-)  grain()	PKRPUPPP
a14 dish-)  grain(-	PMIP\\OOP
a14 dish-)  meat()	PKPPUPPP
a14 dish-)  vegetable()	P[NPHPPP
a14 dish-) and vegetable()	PRRPMPPP
a14 dish-) colon unknown3	PNNPTPPP
a14 dish-) comma #exact	PKOPWPPP
a14 dish-) with detail	PKNPWPPP
a14 dish-) with vegetable()	OKLPZPPP
a14 dish--  dish--	OYJOTOOO
a14 drink()  detail	K[MNNPPP
a14 drink()  food2	NOUPOPPP
a14 drink()  unknown1	WPJPPPPP
a14 drink() with #01	NXKPOPPP
a14 drink() with chatter	XIPPPPPP
a14 drink(-  drink--	OYKOOOOP
a14 egg()  bread()	OHUPUPPP
a14 egg()  chatter	QSQPLPPP
a14 egg()  cured()	OOWPKPPP
a14 egg()  measure	QFSPVPPP
a14 egg()  meat()	PKXPNPPP
a14 egg()  sandwich()	OMOPUPPP
a14 egg()  sauce(-	PXNPKPPP
a14 egg()  unknown2	RKNPUPPP
a14 egg()  unknown3	OXOPJPPP
a14 egg()  vegetable()	OUVPGPPP
a14 egg() and grain()	PKVPPPPP
a14 egg() colon #02	LTPPPPPP
a14 egg() comma #unit	PUMPNPPP
a14 egg() comma detail	RFVPSPPP
a14 egg() comma potato()	PNVPNPPP
a14 egg() with #unit	UOMPPPPP
a14 egg() with chatter	WOMNPPPP
a14 egg(-  egg--	OXJPOPPP
a14 energy  #exact	LLPPPOPZ
a14 energy  cereal(-	OVPPRNLO
a14 energy  dish(-	LMPPPPPX
a14 energy  unknown2	VOOPOMSM
a14 energy ^ ^	LLMNJN[Z
a14 fat() and aunit	PTMPOPPP
a14 fat(-  fat-)	MUSOOOOO
a14 fat(-  fat--	PMTPPPPP
a14 fish()  bean()	URNPKPPP
a14 fish()  bread()	NNLPXPPP
a14 fish()  fish()	ML[PMPPP
a14 fish()  food2	KPXPMPPP
a14 fish()  food3	IWPPPPPP
a14 fish()  grain()	OJNPZPPP
a14 fish()  measure	IVQPPPPP
a14 fish()  snack()	PULPPPPP
a14 fish()  soup()	PXMPLPPP
a14 fish()  unknown1	UISPOPPP
a14 fish()  unknown2	XHPPQPPP
a14 fish()  unknown3	QTRPJPPP
a14 fish()  vegetable()	MPNPUPPP
a14 fish()  vegetable(-	NRLPUPPP
a14 fish() and chatter	KVPPPPPP
a14 fish() comma #exact	PUMPNPPP
a14 fish() comma fish()	PMSPQPPP
a14 fish() line sauce()	PMWPMPPP
a14 fish(-  fish--	OYNPLOPP
a14 fish-) ^ ^	TNLPSPOO
a14 food1  #03	VOPPLPPP
a14 food1  bread()	KVQPPOPP
a14 food1  chatter	^LQNMMNN
a14 food1  cured()	MWOPPOPP
a14 food1  detail	MTQPQNPP
a14 food1  food2	OULOUNOO
a14 food1  fruit()	VONPOPPP
a14 food1  measure	WKRPOOPP
a14 food1  unknown2	TTNOMOPO
a14 food1 comma food2	NPPPTPPP
a14 food1 with chatter	UNPPOOPP
a14 food2  #02	UKNPSPPP
a14 food2  #05	ZKMOOPPP
a14 food2  #exact	JMRPXPPP
a14 food2  #unit	NURPMOPP
a14 food2  #w1	GXSPNPPP
a14 food2  a	VNPPMPPP
a14 food2  alcohol(-	VHOPSPPP
a14 food2  bread()	MMQOWOOP
a14 food2  cafe()	KWOPQPPP
a14 food2  chatter	UOTOMNOO
a14 food2  drink()	KWOPPPPP
a14 food2  fat()	K\\KPOPPP
a14 food2  fruit()	PLQOUOPP
a14 food2  grain(-	TMMPRPPP
a14 food2  nut(-	WJPPPPPP
a14 food2  sauce()	KVTPLPPP
a14 food2  shake()	KUPPPPPP
a14 food2  snack(-	LUPPPPPP
a14 food2  soup()	NVRPJPPP
a14 food2  sugar()	PLZPKPPP
a14 food2  sweet()	HUMOXOOP
a14 food2  unknown1	WMNOPOOO
a14 food2  unknown2	WHPPRPPP
a14 food2  unknown3	_ILPMPPP
a14 food2  vegetable()	OSTPLPPP
a14 food2 and detail	NPHP[PPP
a14 food2 and food2	KTKPWOPP
a14 food2 and unknown3	WJPPPPPP
a14 food2 and vegetable()	KOYPMOPP
a14 food2 colon #exact	MUNPOPPP
a14 food2 comma #exact	MOQPTPPP
a14 food2 comma food2	RMMPUPPP
a14 food2 comma vegetable()	LNTOTPPP
a14 food2 stop chatter	RNUNNPPP
a14 food2 with aunit	XOOPJPPP
a14 food2 with chatter	UMVPIPPP
a14 food2 with cheese()	MOJPZPPP
a14 food2 with vegetable()	[PJPKPPP
a14 food3  bean()	KN[ONPPP
a14 food3  bread()	MMSPTPPP
a14 food3  cafe()	UNQPMPPP
a14 food3  cereal()	MZNPLPPP
a14 food3  chatter	VPRONOOO
a14 food3  cured()	SKOPRPPP
a14 food3  drink()	N\\JPMPPP
a14 food3  food2	SMXPIPPP
a14 food3  fruit()	NVPPNOPP
a14 food3  grain()	QXKPOOPP
a14 food3  meat()	STKPPOPP
a14 food3  sauce()	TROOMPPP
a14 food3  sauce(-	OPXPJPPP
a14 food3  snack()	QVOPJPPP
a14 food3  sugar()	QKQPSPPP
a14 food3  unknown2	YMOPLPPP
a14 food3  unknown3	OVMPOOPP
a14 food3 and a	SRMPOPPP
a14 food3 and chatter	UKPPPPPP
a14 food3 and cured()	OMVPOPPP
a14 food3 comma #exact	NMLP[POP
a14 food3 comma detail	MLRPUPPP
a14 food3 comma dish(-	OMYPKPPP
a14 food3 comma grain()	OOLPVPPP
a14 food3 comma vegetable()	LOTOSPPP
a14 fruit()  #02	LVPPNPPP
a14 fruit()  #exact	NTTPKPPP
a14 fruit()  #unit	MTOPQPPP
a14 fruit()  bread()	PGRPYPPP
a14 fruit()  cafe()	PQKPTPPP
a14 fruit()  chatter	TNSONPPP
a14 fruit()  detail	PF]PMPPP
a14 fruit()  drink(-	PQLPSPPP
a14 fruit()  food1	XHPPOPPP
a14 fruit()  grain()	PKOPVPPP
a14 fruit()  milk()	VJPPPPPP
a14 fruit()  potato(-	PVNPLPPP
a14 fruit()  sandwich()	PIOPXPPP
a14 fruit()  sauce()	OQSPMPPP
a14 fruit()  spice()	LKRPWPPP
a14 fruit()  sugar()	SVLPLPPP
a14 fruit()  sweet()	JSMPWPPP
a14 fruit()  unknown1	QPQPOPPP
a14 fruit()  unknown2	YGPPPPPP
a14 fruit() and #02	PMTPPPPP
a14 fruit() and a	OULPQPPP
a14 fruit() and fruit()	OQNPSPPP
a14 fruit() and nut(-	OXJPOPPP
a14 fruit() and sugar()	N\\GPNPPP
a14 fruit() colon unknown3	VJPPPPPP
a14 fruit() comma #exact	ONSPPPPP
a14 fruit() with chatter	XOLOOPPP
a14 fruit-) ^ ^	ONOPTPPP
a14 grain()  #unit	NXPPKPPP
a14 grain()  bread()	PNMPUPPP
a14 grain()  drink()	UKPPPPPP
a14 grain()  fish()	NOWPLPPP
a14 grain()  food2	PJSPTPPP
a14 grain()  measure	SHSPOPSP
a14 grain()  meat()	PIXPOQOP
a14 grain()  sauce()	MURPLPPP
a14 grain()  sauce(-	PVMPMPPP
a14 grain()  soup()	MNNPVSPP
a14 grain()  soup(-	NTNPMTOP
a14 grain()  spice()	OLXPNPPP
a14 grain()  unknown1	WHTQONPP
a14 grain()  unknown3	WSKPLPPP
a14 grain()  vegetable()	O]JPKPPP
a14 grain()  vegetable(-	OYLPLPPP
a14 grain() ^ ^	MONPTOPQ
a14 grain() and a	PXMPKPPP
a14 grain() and chatter	MYMOPONP
a14 grain() and detail	PTKPQPPP
a14 grain() and egg()	OMUPOPPP
a14 grain() and fat()	POUPMPPP
a14 grain() and meat()	MPUPPPPP
a14 grain() and vegetable()	OQNPRPPP
a14 grain() and vegetable(-	PXKPMPPP
a14 grain() and yogurt()	WNKPPPPP
a14 grain() colon #exact	PTMPPPPP
a14 grain() comma #exact	OMNOWPPP
a14 grain() comma chatter	MYMQNPPP
a14 grain() comma meat()	NNWPMPPP
a14 grain() line #exact	PJVPPPPP
a14 grain() with a	LUQPOPPP
a14 grain(-  grain--	PWNPLPPP
a14 grain(- and grain-)	PPRPOPPP
a14 grain-)  vegetable()	PKNPXPPP
a14 measure  #01	NPOPOLXP
a14 measure  #04	XNOPPKPP
a14 measure  #w1	XOMPMNRP
a14 measure  alcohol()	POOPLYNP
a14 measure  alcohol(-	NUPPPMPP
a14 measure  cafe()	SKMPMXPO
a14 measure  cafe(-	JJOPS\\NO
a14 measure  chatter	XPQOOISN
a14 measure  cheese()	TNOPPQOP
a14 measure  detail	MNNPMVVO
a14 measure  drink()	NSOPOUKO
a14 measure  drink(-	MJRPOZOP
a14 measure  energy	VOPPQNLP
a14 measure  food1	RTPPSJOP
a14 measure  food2	QQPOSQKO
a14 measure  fruit()	RMPOPVMO
a14 measure  grain()	PONOLTPT
a14 measure  measure	NOOOJPVT
a14 measure  milk()	NMPPOVPP
a14 measure  nut()	MPOPOUPP
a14 measure  potato()	UPMPRRLO
a14 measure  potato(-	POOPMYMP
a14 measure  powder()	OOLPPXPP
a14 measure  sandwich()	OKPPSTPP
a14 measure  sauce(-	OPNPPWNO
a14 measure  seller	LNPPLWTP
a14 measure  snack()	JLPPUXMP
a14 measure  snack(-	MLOPUUNP
a14 measure  soup()	NNRPXMNP
a14 measure  soup(-	MQPPPTOP
a14 measure  sweet(-	KPPPPWOP
a14 measure  unknown1	[OPPKLQO
a14 measure  unknown3	USRPQMHO
a14 measure  yogurt(-	TKPPPRPP
a14 measure and a	OOTOSNMO
a14 measure comma detail	NOSPUONO
a14 measure with egg()	OPNPOOTP
a14 meat()  #unit	KXOPNPPP
a14 meat()  chatter	XJTOLPPP
a14 meat()  dish()	LQMPWPPP
a14 meat()  fish()	POVPKPPP
a14 meat()  food2	LSUPMPPP
a14 meat()  food3	LMXPOPPP
a14 meat()  fruit()	PTJPRPPP
a14 meat()  sauce()	OVOPLPPP
a14 meat()  sauce(-	PXLPLPPP
a14 meat()  unknown2	UKPPPPPP
a14 meat()  unknown3	PNOQSPPP
a14 meat()  vegetable()	OQTONPPP
a14 meat() and cured()	ONLPXPPP
a14 meat() and grain()	VKRPNPPP
a14 meat() comma #unit	QMVPLPPP
a14 meat() comma chatter	SKTONPPP
a14 meat() comma potato()	NNXPLPPP
a14 meat() with a	OOWPKPPP
a14 meat() with chatter	RLSPPPPP
a14 meat() with detail	POJPWPPP
a14 meat() with food2	PNNPUPPP
a14 meat() with sauce()	NOTPOPPP
a14 meat(-  meat--	Q\\KOKOOP
a14 meat-)  #exact	PJOPWPPP
a14 meat-) ^ ^	PGNP]POP
a14 milk()  detail	PIRPVPPP
a14 milk()  fruit()	PRQPNPPP
a14 milk() and a	PWMPMPPP
a14 milk() and bread()	UMOPPPPP
a14 milk() and grain()	PVKPPPPP
a14 milk-)  #exact	PMLPVPPP
a14 nut()  bread()	PHRPWPPP
a14 nut()  fruit()	OQWPJPPP
a14 nut()  fruit(-	TLPPPPPP
a14 nut() comma #02	QTNPNPPP
a14 nut() comma sweet()	PLJP[PPP
a14 potato()  cheese()	PJPPVPPP
a14 potato()  dish()	MRNPSPPP
a14 potato()  sauce()	O\\MPGPPP
a14 potato()  vegetable()	OVPPKPPP
a14 potato() and vegetable()	NUOPOPPP
a14 potato(-  potato-)	SUQOMNNO
a14 potato-) ^ ^	OMKP[POP
a14 powder()  cafe()	UOPPPMPP
a14 powder()  cafe(-	NUPPPMPP
a14 powder()  chatter	YLRONMOO
a14 powder()  dish()	KTPPUNPP
a14 powder()  food2	PTLPPPPP
a14 powder()  unknown3	YJOPOOPP
a14 powder() ^ ^	TITPPPOP
a14 sandwich() ^ ^	SLOPSPPP
a14 sandwich(-  sandwich-)	TPOOSOOO
a14 sandwich(-  sandwich--	NRMOWNOO
a14 sandwich(- with sandwich-)	NOTPOPPP
a14 sandwich-)  #exact	OLNPXPPP
a14 sandwich--  sandwich-)	NNMO\\OOO
a14 sauce()  bread()	PJNPXPPP
a14 sauce()  chatter	VUGOPOPP
a14 sauce()  cheese()	POWPKPPP
a14 sauce()  grain()	OMNPXPPP
a14 sauce()  meat()	NPTPNPPP
a14 sauce()  sandwich()	PGOP[PPP
a14 sauce()  sweet()	OKLPYPPP
a14 sauce()  unknown1	PPYPGPPP
a14 sauce()  unknown2	[MNLNPPP
a14 sauce()  unknown3	OJTTOPPP
a14 sauce()  vegetable()	OYJPNPPP
a14 sauce() and #02	TSJPOPPP
a14 sauce() and sugar()	PSPPMPPP
a14 sauce() comma unknown1	OORPQPPP
a14 sauce() with a	QMRPPPPP
a14 sauce() with chatter	KUQPPPPP
a14 sauce(-  sauce--	SSOPLPPP
a14 sauce(- and sauce--	PUMPPPPP
a14 sauce-) ^ ^	QMOOVPOO
a14 sauce-) and vegetable()	PUPPKPPP
a14 seller  cafe()	I[PPPNPP
a14 seller  cafe(-	KYPPONPP
a14 seller  cured()	NSPPPPPP
a14 seller  detail	I[OPOOOP
a14 seller  dish()	G\\PPPNPP
a14 seller  dish(-	IYOPRMPO
a14 seller  egg(-	ORPPPPPP
a14 seller  food3	IZPPONPP
a14 seller  fruit()	JZPPPNPP
a14 seller  sandwich(-	I[PPPMPP
a14 seller  sweet(-	H^PPPMPP
a14 seller  unknown1	HZPPPNPP
a14 seller  unknown3	H]PPPMPP
a14 seller  vegetable(-	LUPPPOPP
a14 shake-) ^ ^	OJNPYPPP
a14 snack()  measure	TKOOTOOO
a14 snack()  sauce(-	YMQOMOOO
a14 snack() ^ ^	LVOQQOOO
a14 snack(-  snack--	O[HOPOOO
a14 snack(- and snack--	PTNPOPPP
a14 snack-)  detail	PPSPMPPP
a14 soup()  grain()	OWNPLPPP
a14 soup()  unknown1	SMOTMPPP
a14 soup-)  chatter	WNOPMPPP
a14 soup-)  unknown3	OOHP[PPP
a14 soup-) ^ ^	NLPOXPOP
a14 soup-) comma dish(-	OOLPWPPP
a14 soup--  soup-)	OLNOZOOO
a14 soup--  soup--	ONOOWOOO
a14 spice()  #exact	UJPPQPPP
a14 spice()  cafe()	EYOPRPPP
a14 spice()  dish()	PNNPTPPP
a14 spice()  fruit()	PRRPLPPP
a14 spice()  grain()	PXKPNPPP
a14 spice()  unknown2	]DOPPPPP
a14 sugar()  fat()	OVKPOPPP
a14 sugar()  sandwich()	KTOPRPPP
a14 sugar()  unknown3	NJRPVPPP
a14 sugar() with sweet()	WKOPPPPP
a14 sugar(-  sugar--	PG[PPPPP
a14 sugar-) ^ ^	OONPUPPP
a14 sweet()  #exact	NWOPOOOP
a14 sweet()  #unit	LUSPMPPP
a14 sweet()  #w1	QMRPPPPP
a14 sweet()  cafe(-	GUOPUPPP
a14 sweet()  dish()	PTNPOPPP
a14 sweet()  food1	SJTPPPPP
a14 sweet()  sauce()	NURPMPPP
a14 sweet()  shake()	NQKPVPPP
a14 sweet()  unknown1	SITPPPPP
a14 sweet()  unknown2	VLOPOPPP
a14 sweet()  yogurt()	OVMPOPPP
a14 sweet() and a	MWIPTPPP
a14 sweet() and chatter	UKPPPPPP
a14 sweet() and food3	WLKPQPPP
a14 sweet() and unknown3	TLPPPPPP
a14 sweet() colon chatter	UKPPPPPP
a14 sweet() comma detail	PMKPYPPP
a14 sweet() comma dish(-	QTNPNPPP
a14 sweet() comma measure	VLSPKPPP
a14 sweet() comma nut()	OPKPVPPP
a14 sweet() comma unknown2	OUOPNPPP
a14 sweet() with aunit	KUPPPPPP
a14 sweet() with chatter	KRTPOPPP
a14 sweet() with fruit()	LTPPPPPP
a14 sweet() with sugar()	NVLPPPPP
a14 sweet() with unknown1	PLUPPPPP
a14 sweet(-  sweet--	LVSOOOOO
a14 sweet-)  #exact	PKNPWPPP
a14 sweet-)  chatter	PNNOXOOO
a14 sweet-) and cafe(-	PTOPMPPP
a14 sweet--  sweet-)	OKKNaNNO
a14 unknown1  #01	MOPPTPPP
a14 unknown1  #03	YLOPNOPP
a14 unknown1  #05	YMOPNOOP
a14 unknown1  #w3	LPPPUPPP
a14 unknown1  a	[LPPLNOP
a14 unknown1  aunit	YNOPLOOP
a14 unknown1  bread()	ONVPNPPP
a14 unknown1  chatter	YMQNQNNN
a14 unknown1  food1	KXOPOPPP
a14 unknown1  grain()	MTOPROOO
a14 unknown1  meat()	SOOPPOPP
a14 unknown1  milk()	VPOPLPPP
a14 unknown1  potato()	ZOOPJPPP
a14 unknown1  sauce(-	]ONPHPOP
a14 unknown1  unknown1	^MOOKNOO
a14 unknown1  unknown2	^MOPJNPP
a14 unknown1  vegetable()	[LNPNOOP
a14 unknown1 ^ ^	VOMORPNO
a14 unknown2  #02	XLPPMPPP
a14 unknown2  #05	YJOPPOPP
a14 unknown2  chatter	\\NMNPNNN
a14 unknown2  cheese()	XJPPOPPP
a14 unknown2  cured()	WOOPLPPP
a14 unknown2  detail	RHUPTOPP
a14 unknown2  dish(-	[HOPPOPP
a14 unknown2  egg(-	UMOPOPPP
a14 unknown2  energy	XJOPOPPP
a14 unknown2  fish()	\\MNPJPPP
a14 unknown2  food3	WQLPNPPP
a14 unknown2  measure	QJQPVOPP
a14 unknown2  nut()	IVPPQPPP
a14 unknown2  potato()	YMLPOPPP
a14 unknown2  sugar(-	KVPPPPPP
a14 unknown2  sweet()	VIPPSPPP
a14 unknown2  unknown1	\`MKOLOOO
a14 unknown2  unknown2	ULRPNOPP
a14 unknown2  vegetable()	PUOONOOO
a14 unknown2 with a	ULPPPPPP
a14 unknown2 with aunit	XNLPOPOP
a14 unknown2 with cheese()	VPOPLPPP
a14 unknown3  #01	YKMPPPPP
a14 unknown3  #02	VKOPQPPP
a14 unknown3  #03	YNLPNPPP
a14 unknown3  #04	ZJNPNPPP
a14 unknown3  #exact	MUNOROOO
a14 unknown3  alcohol()	ROPPPPPP
a14 unknown3  alcohol(-	ULPPPPPP
a14 unknown3  aunit	UMPPNPPP
a14 unknown3  bean()	MYOPLPPP
a14 unknown3  bread()	QLOPUPPP
a14 unknown3  bread(-	WIPPPPPP
a14 unknown3  cafe()	MSNOTPOP
a14 unknown3  cereal()	KXMPPPPP
a14 unknown3  chatter	\\MONONOO
a14 unknown3  cheese()	ROQPNPPP
a14 unknown3  cheese(-	NXOPKPPP
a14 unknown3  energy	XIPPPPPP
a14 unknown3  fat()	SIOWNPPP
a14 unknown3  fish(-	KUPPPPPP
a14 unknown3  food2	NVPONOPP
a14 unknown3  grain()	TOMORPPP
a14 unknown3  sandwich()	GSOPWPPP
a14 unknown3  sandwich(-	OUNOPOPP
a14 unknown3  sauce()	QMSTKPPP
a14 unknown3  snack()	PROPOPPP
a14 unknown3  soup()	JYQPMPPP
a14 unknown3  spice()	KQUPPOPP
a14 unknown3  sugar()	LPLTTPPP
a14 unknown3  sweet()	GTROUOPP
a14 unknown3  unknown1	XISONPPP
a14 unknown3  vegetable()	LZPOLPPP
a14 unknown3 and measure	VOOPLPPP
a14 unknown3 and meat()	NIYPPPPP
a14 unknown3 and vegetable(-	NWMPOPPP
a14 unknown3 comma #exact	NUOOOPPP
a14 unknown3 comma a	VMOPPPPP
a14 unknown3 comma chatter	\\JKOTOOO
a14 unknown3 comma dish(-	K[MPOPPP
a14 unknown3 comma meat()	MTOPPPPP
a14 unknown3 comma sweet(-	LXMPOPPP
a14 unknown3 line dish(-	JXOPPPPP
a14 unknown3 line sweet(-	LWOPOPPP
a14 unknown3 line unknown3	JWPPPPPP
a14 unknown3 stop chatter	VMPPNPPP
a14 unknown3 with #unit	SRJPROPP
a14 unknown3 with chatter	KXOPPPPP
a14 unknown3 with sugar()	WOLPNPPP
a14 unknown3 with sweet()	RPPPNPPP
a14 vegetable()  #01	PSTPJPPP
a14 vegetable()  #unit	NULPPPPP
a14 vegetable()  bean()	OK\\PJPPP
a14 vegetable()  bread()	OLLP[PPP
a14 vegetable()  chatter	VQOOMOOO
a14 vegetable()  detail	SISPRPPP
a14 vegetable()  dish()	LOMPYPPP
a14 vegetable()  egg()	NJZPOOPP
a14 vegetable()  food1	XGQPPPPP
a14 vegetable()  food2	OOROPPPP
a14 vegetable()  fruit()	NWOPMPPP
a14 vegetable()  measure	Q[JPKPPP
a14 vegetable()  meat()	KPXPNPPP
a14 vegetable()  potato()	WNMPNPPP
a14 vegetable()  sandwich()	MEMPbPPP
a14 vegetable()  sauce()	MVRPLPPP
a14 vegetable()  sauce(-	OVSPIPPP
a14 vegetable()  unknown1	URQOIPPP
a14 vegetable()  vegetable(-	ORTPLPPP
a14 vegetable() ^ ^	NVOPPOOO
a14 vegetable() and aunit	O]IPLPPP
a14 vegetable() and cheese()	MPXOMPPP
a14 vegetable() and fish(-	PULPPPPP
a14 vegetable() and food3	ORTPKPPP
a14 vegetable() and fruit()	UKQPOPPP
a14 vegetable() and grain(-	PMSPOPPP
a14 vegetable() and measure	VJPPPPPP
a14 vegetable() and potato(-	PXJPOPPP
a14 vegetable() and sauce()	LSTPNPPP
a14 vegetable() comma chatter	OQTPMPPP
a14 vegetable() comma detail	NJQPWPPP
a14 vegetable() comma grain()	PVNPMPPP
a14 vegetable() stop a	QWKPNPPP
a14 vegetable() with a	SJRPQPPP
a14 vegetable() with bread()	OLPPUPPP
a14 vegetable() with food2	PJPPVPPP
a14 vegetable() with measure	PXIPPPPP
a14 vegetable(-  vegetable-)	NTTPNNNO
a14 vegetable(-  vegetable--	O[GPRPPP
a14 vegetable(- and vegetable-)	PNSPOPPP
a14 vegetable-)  grain()	OMKPYPPP
a14 yogurt()  #unit	OMMPWPPP
a14 yogurt()  bread()	WJPPPPPP
a14 yogurt()  cereal()	OQTPLPPP
a14 yogurt()  chatter	HZOPOPPP
a14 yogurt()  detail	LLVPRPPP
a14 yogurt()  fruit()	OUNPNPPP
a14 yogurt()  sauce()	PQUPJPPP
a14 yogurt() ^ ^	OWOOMPPP
a14 yogurt(-  yogurt--	OXMOOOOO
a14 yogurt-) ^ ^	JVOPRPPP
a15 #01  cheese	MTPPPPPP
a15 #01  lemon	UKPPPPPP
a15 #01  nest	UNNPPPPP
a15 #01  pita	PNRPPPPP
a15 #01  roll	XLNPNPPP
a15 #01  t	WLNPOPPP
a15 #01  topping	MNVPOPPP
a15 #02  frozen	OMTPPPPP
a15 #02  mandu	PTLPPPPP
a15 #02  more	WKOPPPPP
a15 #02  pod	VJPPPPPP
a15 #02  rasher	TNOPOPPP
a15 #02  seed	WJPPPPPP
a15 #02  spicy	OQLPTPPP
a15 #02  sugar	PULPPPPP
a15 #02  t	VKPPPPPP
a15 #02  tender	LTPPPPPP
a15 #02  white	OPSPOPPP
a15 #02 colon #01	SPPPQLPP
a15 #04  day	MPPPTPPP
a15 #04  iced	VPNPLPPP
a15 #exact  baked	IUTPOPPP
a15 #exact  bottle	NMOPPURP
a15 #exact  buttery	VJPPPPPP
a15 #exact  can	UMOPMUOO
a15 #exact  chewy	VJPPPPPP
a15 #exact  cooked	ORQOOPPP
a15 #exact  cup	OMPPPTPP
a15 #exact  diet	PXIPPPPP
a15 #exact  fresh	OKVPPPPP
a15 #exact  grilled	LQTPPPPP
a15 #exact  homemade	JVPPPPPP
a15 #exact  honey	MYKPPPPP
a15 #exact  jar	NNOPPQUP
a15 #exact  large	PUPPPKPP
a15 #exact  mixed	NVMPPPPP
a15 #exact  mug	ONPPPSPP
a15 #exact  pepper	VMNPPPPP
a15 #exact  protein	VOMPOPPP
a15 #exact  raw	OOTPOPPP
a15 #exact  red	KTQPPPPP
a15 #exact  roasted	NZIPPPPP
a15 #exact  sauteed	LYKPPPPP
a15 #exact  serving	ONPPPUPP
a15 #exact  skinless	OPKWPPPP
a15 #exact  slice	OMOPOTRP
a15 #exact  smoked	NLWPPPPP
a15 #exact  sprinkle	NVPPOOOP
a15 #exact  stewed	MTPPPPPP
a15 #exact  sugar	VMMPPPPP
a15 #exact  tangy	SMPPPPPP
a15 #exact  whole	RVUOOMJO
a15 #exact  wholemeal	MYMOOOOO
a15 #unit  #05	SROPOOON
a15 #unit  #exactg	OPPPPIYP
a15 #unit  #exactoz	OOPPPWLP
a15 #unit  baguette	PULPPPPP
a15 #unit  butter	PSMPPPPP
a15 #unit  charred	WIPPPPPP
a15 #unit  chocolate	PTLPPPPP
a15 #unit  from	UKPPPPPP
a15 #unit  glazed	WLNPPPPP
a15 #unit  leftover	TNOPPPPP
a15 #unit  oat	OKZPNPPP
a15 #unit  pizza	KUOPPPPP
a15 #unit  smoked	NVMPPPPP
a15 #unit  spicy	LNXOOPPP
a15 #w0  egg	PJWPPPPP
a15 #w0  rice	TNKPSPPP
a15 #w0  roll	SMPPPPPP
a15 #w0  strength	KROPUPPP
a15 #w1  ripe	UNNPPPPP
a15 #w3  #w4	UNOOPOOP
a15 ^  #exactoz	MOPPPTOP
a15 ^  #w0a	LNPPPWPP
a15 ^  bottled	LTPPPPPP
a15 ^  bourke	KUPPPPPP
a15 ^  brandy	UKPPPPPP
a15 ^  broccoli	JVPPPPPP
a15 ^  burrito	LTPPPPPP
a15 ^  cereal	KUPPPPPP
a15 ^  champagne	UKPPPPPP
a15 ^  combo	KVPPPPPP
a15 ^  crispy	JXPPPPPP
a15 ^  curry	KUPPPPPP
a15 ^  dabba	ULPPPPPP
a15 ^  day	TLPPPPPP
a15 ^  dessert	TLPPPPPP
a15 ^  dinner	VKPPPOPP
a15 ^  fish	MTPPPPPP
a15 ^  french	MTPPPOPP
a15 ^  fry	KUPPPPPP
a15 ^  full	JVPPPPPP
a15 ^  girl	UKPPPPPP
a15 ^  grande	NOPPPTPP
a15 ^  ground	KWOPPPPP
a15 ^  gs	JVPPPPPP
a15 ^  herring	KUPPPPPP
a15 ^  italian	LTPPPPPP
a15 ^  juice	LUPPPPPP
a15 ^  kind	LUPPPPPP
a15 ^  leftover	TLPPPPPP
a15 ^  meal	ROPPPOPP
a15 ^  medium	MOPPPUPP
a15 ^  merguez	MSPPPPPP
a15 ^  new	ULPPPPPP
a15 ^  noodle	IWPPPPPP
a15 ^  office	UKPPPPPP
a15 ^  omad	SMPPPPPP
a15 ^  packed	TLPPPPPP
a15 ^  pad	MSPPPPPP
a15 ^  payday	SMPPPPPP
a15 ^  picnic	RNPPPPPP
a15 ^  potato	KUPPPPPP
a15 ^  raw	MUOPPOPP
a15 ^  regular	OMPPPTPP
a15 ^  roasted	JWPPPPPP
a15 ^  sage	TLPPPPPP
a15 ^  sahur	SMPPPPPP
a15 ^  sandwich	LTPPPPPP
a15 ^  sashimi	LTPPPPPP
a15 ^  scooped	MTPPPPPP
a15 ^  short	VKPPPPPP
a15 ^  smoked	MUPPPOPP
a15 ^  soft	MTPPPPPP
a15 ^  soup	KUPPPPPP
a15 ^  sour	ULPPPPPP
a15 ^  steak	KUPPPPPP
a15 ^  subway	MUPPPOPP
a15 ^  sushiro	TLPPPPPP
a15 ^  tomato	LTPPPPPP
a15 ^  uni	RNPPPPPP
a15 ^  vegetarian	LUPPPPPP
a15 ^  warm	IWPPPPPP
a15 ^  yuanyang	PMSPPPPP
a15 ^  夜	TLPPPPPP
a15 a  black	LWNPPPPP
a15 a  blob	SNPPPPPP
a15 a  crackling	TLPPPPPP
a15 a  crisp	UMPPPPPP
a15 a  deep	WIPPPPPP
a15 a  everything	NMOPVPPP
a15 a  extra	WLNPPPPP
a15 a  free	VJPPPPPP
a15 a  full	ULPPPPPP
a15 a  juicy	TNNPPPPP
a15 a  latte	ULPPPPPP
a15 a  nonfat	OROPPPPP
a15 a  orange	KXNPPPPP
a15 a  peach	PVKPPPPP
a15 a  poached	OWJPPPPP
a15 a  potato	PMQPSPPP
a15 a  rice	VNNPOPPP
a15 a  second	VLOPOPPP
a15 a  sizzling	SMPPPPPP
a15 a  sweet	PULPPPPP
a15 a  toasted	KSSPPPPP
a15 a  warm	WLOPOPPP
a15 alcohol()  battered	PNLPVPPP
a15 alcohol()  no	MPPPSPPP
a15 alcohol()  peach	PNUPMPPP
a15 alcohol()  soda	PKOPVPPP
a15 alcohol()  syrup	POHPYPPP
a15 alcohol() comma white	POWPJPPP
a15 alcohol() with a	WPPPOKPP
a15 alcohol() with soda	PMUPOPPP
a15 aunit  #02	OUPPPLPP
a15 aunit  apple	VJPPPPPP
a15 aunit  chilled	WKOPPPPP
a15 aunit  cold	XIPPPPPP
a15 aunit  fluffy	ROOPPPPP
a15 aunit  roasted	JXOPOPPP
a15 bean()  #01	PPPPPVKP
a15 bean()  #exactg	OPPPOOUO
a15 bean() and pickled	OLOPUPPP
a15 bean(-  bean	OOHP[PPP
a15 bean-)  small	PPOPOMVO
a15 bread()  #0/001/2	NOOPNOWO
a15 bread()  #01	TPPPOIUP
a15 bread()  #02	LOOPSNUP
a15 bread()  #05	UPPPOPMP
a15 bread()  #w0half	OONPOOWN
a15 bread()  cabbage	PLOPUPPP
a15 bread()  egg	PSQPLPPP
a15 bread()  from	UNOPMPPP
a15 bread()  iced	NUMPOPPP
a15 bread()  peanut	PVOPLPPP
a15 bread()  scooped	NOVPMPPP
a15 bread() and a	LPPPOVPP
a15 bread() and fried	VQKPOPPP
a15 bread() colon #02	OPOPONUP
a15 bread() comma small	OPOPWPLP
a15 bread() with avocado	PTMPOPPP
a15 bread() with bean	OSPPOPPP
a15 bread() with jam	OSPPOPPP
a15 bread(-  roti	PJOPXPPP
a15 bread-)  #01	OPPPOJXP
a15 bread-)  #02	OPPPOIZP
a15 bread-) with tofu	PXIPPPPP
a15 cafe()  #02	NPPPRUKP
a15 cafe()  #05	XOMPNPNP
a15 cafe()  #exactml	PPPPONTP
a15 cafe()  #w2	OOUPRNMP
a15 cafe()  drink	JOOPYPPP
a15 cafe()  hot	MPWPLPPP
a15 cafe()  large	OONPMOXO
a15 cafe()  medium	OPNPJK^P
a15 cafe()  oat	OKOPXPOP
a15 cafe()  sugarfree	NOVRKPPP
a15 cafe()  tea	PMNPUPPP
a15 cafe() with nonfat	PRTPKPPP
a15 cafe() with sugar	OTQPLPPP
a15 cafe(-  gao	PPSPMPPP
a15 cafe(-  latte	OMNPWPPP
a15 cafe(-  tea	PLLPZPPP
a15 cafe-)  #02	NPXPQPJP
a15 cafe-)  #03	VPPPNPMP
a15 cafe-)  #unitpump	PPXPOLMP
a15 cafe-)  brewed	VOMPNPPP
a15 cafe-)  gao	KPSPRPPP
a15 cafe-)  hot	LOZPKPPP
a15 cafe-)  no	\\PLPJPPP
a15 cafe-)  nonfat	NPWPKPPP
a15 cafe-)  small	NPMPOMZO
a15 cafe-)  tall	PPOPNMWP
a15 cafe-) and a	VPPPOKPP
a15 cafe-) with nondairy	POLPUPPP
a15 cafe-) with soy	OKVPOPPP
a15 cereal()  #unitbowl	PPPPPJWP
a15 cereal() and honey	PLPPTPPP
a15 cereal-)  #exactg	OPPPOMUP
a15 cereal-)  #unitcup	PPPPPLUP
a15 cereal-) with milk	OUMPNPPP
a15 cereal-) with nonfat	OXNPLPPP
a15 chatter  #exactml	TPPPPJTN
a15 chatter  #unitpiece	LOPPPPVO
a15 chatter  #unitportion	PPPPPPLT
a15 chatter  #unittablespoon	OPPPPVKP
a15 chatter  #w0shared	MPPPPXOM
a15 chatter  #w0split	JPPPPWOP
a15 chatter  #w0three	UPOPPMUK
a15 chatter  #w5	VOPPPNOO
a15 chatter  almond	NUKPSPPP
a15 chatter  aunitbit	XPPPPLMO
a15 chatter  aunitbox	TPPPPQMP
a15 chatter  aunitcan	OOOPPVMP
a15 chatter  banana	XJOPPPPP
a15 chatter  barbecue	VNNOOPPP
a15 chatter  biryani	XIPPPPPP
a15 chatter  box	LPPPQPTP
a15 chatter  breakfast	TOPPOPPP
a15 chatter  butter	RNNNVPPP
a15 chatter  chili	WNFPVPPP
a15 chatter  chip	YIOMRPPP
a15 chatter  coffee	MWNOPPPP
a15 chatter  egg	TNNORPPP
a15 chatter  french	VJPPPPPP
a15 chatter  fried	UJRPPPPP
a15 chatter  ginger	ULPOPPPP
a15 chatter  grape	LWOPPPPP
a15 chatter  green	OMLPXPPP
a15 chatter  honey	WJOOPPPP
a15 chatter  matcha	WMMPOPPP
a15 chatter  meal	SPPPMPPP
a15 chatter  mustard	ZLMMPPPP
a15 chatter  nasi	LTPPPPPP
a15 chatter  oatmeal	MWOOPOPP
a15 chatter  oyster	ZKMOPPPP
a15 chatter  papaya	IVQPPPPP
a15 chatter  pea	PORPPPPP
a15 chatter  peach	ULOPPPPP
a15 chatter  plain	JURPPPPP
a15 chatter  pumpkin	KQUOPPPP
a15 chatter  roti	VGPPSPPP
a15 chatter  salted	NPLPWPPP
a15 chatter  scoop	MOPPSOSP
a15 chatter  slice	MPPPPTPP
a15 chatter  spicy	TPNPOPPP
a15 chatter  spring	TPLPPPPP
a15 chatter  was	TPPPMPPP
a15 chatter  wing	VKMORPPP
a15 chatter colon #01	MPPPPUPP
a15 chatter comma #exactoz	OPPPPLVP
a15 chatter with aunitpinch	VPPPPJPP
a15 chatter with extra	SONPPPPP
a15 chatter with tomato	OKXPOPPP
a15 cheese()  cracker	PSQPLPPP
a15 cheese()  dressing	PPSPMPPP
a15 cheese()  fig	PUNPMPPP
a15 cheese()  filled	IPPPXPPP
a15 cheese()  flavored	JPPPVPPP
a15 cheese()  salad	PKPPUPPP
a15 cheese()  slice	PPPPXPIP
a15 cheese() comma #w0half	OOPPPPLX
a15 cheese() comma arugula	PVJPPPPP
a15 cheese() comma tomato	PNLPVPPP
a15 cheese(-  cheese	OOJPXPPP
a15 cheese-) with a	MPPPOUPP
a15 cured()  #exactg	OPPPONTO
a15 cured()  #unitslice	PPPPPLUP
a15 cured() comma cheese	PSPPMPPP
a15 cured() with a	KPPPPUPP
a15 cured(-  bacon	OMKPYPPP
a15 cured-)  pepper	OTPPMPPP
a15 cured-) and egg	PJQPUPPP
a15 cured-) comma cooked	OPUPLPPP
a15 detail  #unitbowl	OPPPPNUN
a15 detail  #w0half	NPUPPNPP
a15 detail  added	LOOPVPPP
a15 detail  almond	PMNPVPPP
a15 detail  beef	NPMPUPPP
a15 detail  black	PMOPUPPP
a15 detail  butter	MSKOVPPP
a15 detail  by	MPPPSPPP
a15 detail  cabbage	OLQPUPPP
a15 detail  carrot	UJNPTPPP
a15 detail  chickpea	PPMPTPPP
a15 detail  cocoa	OPVPLPPP
a15 detail  coconut	PNNPUPPP
a15 detail  firm	PMNPVPPP
a15 detail  fresh	MWOPNPPP
a15 detail  fried	OXKPOPPP
a15 detail  green	PINPZPPP
a15 detail  hot	TKROQPPP
a15 detail  hummus	PMPPSPPP
a15 detail  iced	MNVUJPPP
a15 detail  juice	VPPPJPPP
a15 detail  leaf	NLMPZOOP
a15 detail  light	PUOPLPPP
a15 detail  mango	KWMPQPPP
a15 detail  peanut	ORKPSPPP
a15 detail  pork	PQIPWPPP
a15 detail  red	NLNPYPPP
a15 detail  rice	RKOOUPPP
a15 detail  soup	JTTOOPPP
a15 detail  soy	PQKPUPPP
a15 detail  steamed	NSPPPPPP
a15 detail  sweet	NNOPUPPP
a15 detail  tau	OVNOOPPP
a15 detail  tofu	OSJPTPPP
a15 detail  tomato	NLNPXPPP
a15 detail  tub	KPPPRNUP
a15 detail  turkey	RMPORPPP
a15 detail  vanilla	OQLPUPPP
a15 detail  water	TMOPRPPP
a15 detail  white	OPHPZPPP
a15 detail and boiled	OPMPTPPP
a15 detail comma a	NPPPPNPU
a15 detail comma black	PPKPUPPP
a15 detail with cheese	POMPTPPP
a15 detail with extra	VNMPOPPP
a15 detail with milk	NOUPNPPP
a15 dish()  #02	KPPPTOTP
a15 dish()  #03	NPPPONVP
a15 dish()  #05	XOOPMPMP
a15 dish()  #exactg	SPPPOMSO
a15 dish()  #unitbowl	OPPPPSJU
a15 dish()  #w1	KPPPNOXP
a15 dish()  burrito	OLOPWPPP
a15 dish()  filled	TOOPNPPP
a15 dish()  fried	PWLPNPPP
a15 dish()  leaf	ONOPVOPO
a15 dish()  mini	VOLPLPTP
a15 dish()  plate	NPOPYOKP
a15 dish()  pork	PPUPKPPP
a15 dish()  regular	NPIPNN^P
a15 dish()  rice	TRRPIPPP
a15 dish()  salad	PTPPLPPP
a15 dish()  salmon	MQYPIPPP
a15 dish()  simmered	VONPMPPP
a15 dish()  skinless	OONVNPPP
a15 dish()  soup	OKNPYPPP
a15 dish()  spicy	LOXPNPPP
a15 dish()  tuna	PNVPLPPP
a15 dish() and potato	PJPPVPPP
a15 dish() and rice	OVPPKPPP
a15 dish() comma chinese	WMNPNPPP
a15 dish() comma no	IOOPYPPP
a15 dish() with bean	OMOPVPPP
a15 dish() with cucumber	PJVPPPPP
a15 dish() with fried	P]EPOPPP
a15 dish() with lettuce	PUKPOPPP
a15 dish() with peanut	PNTPOPPP
a15 dish() with pesto	PULPOPPP
a15 dish() with pickled	PIWPPPPP
a15 dish() with tomato	PWJPPPPP
a15 dish() with tuna	PMSPPPPP
a15 dish(-  chawal	ONOPTPPP
a15 dish(-  chicken	PLIP\\PPP
a15 dish(-  curry	OKLPZPPP
a15 dish(-  dal	PJKP\\PPP
a15 dish(-  mushroom	PPWPIPPP
a15 dish(-  rice	PVRPIPPP
a15 dish(-  roll	POMPUPPP
a15 dish(-  saaru	PUPPKPPP
a15 dish(-  toast	PTQPKPPP
a15 dish(- and cheese	OKPPYOPP
a15 dish(- and gravy	PTPPMPPP
a15 dish(- with garlic	OMMPXPPP
a15 dish-)  #04	VOOPMOPO
a15 dish-)  #w0half	POSPNPPP
a15 dish-)  #w0shared	PPOPPMMX
a15 dish-)  #w0split	PPOPPPNT
a15 dish-)  baked	VQKPNPPP
a15 dish-)  chip	PWMPLPPP
a15 dish-)  cooked	XOJPOPPP
a15 dish-)  cup	ONOPKPYP
a15 dish-)  curry	OLSPRPPP
a15 dish-)  dry	MOUPOPPP
a15 dish-)  extra	ZJMPOPPP
a15 dish-)  filled	VONPMPPP
a15 dish-)  frozen	WNJPRPPP
a15 dish-)  homemade	QPTPKPPP
a15 dish-)  made	TOOPOPPP
a15 dish-)  meal	KPPPVPPP
a15 dish-)  no	XPNPLPPP
a15 dish-)  only	UOOPNPPP
a15 dish-)  over	[LMPNPPP
a15 dish-)  pasta	PJPPVPPP
a15 dish-)  peda	PMWPKPPP
a15 dish-)  picked	XNNPLPPP
a15 dish-)  pork	PMTPOPPP
a15 dish-)  potato	PMWPLPPP
a15 dish-)  ready	UOPPLPPP
a15 dish-)  regular	POIPNN[P
a15 dish-)  salmon	POLPVPPP
a15 dish-)  sauce	VMNPOPPP
a15 dish-)  set	JMNP[PPP
a15 dish-)  skinless	MONWOPPP
a15 dish-)  small	SONPNNUO
a15 dish-)  steamed	JPYPNPPP
a15 dish-)  stirfry	RLMPUPPP
a15 dish-)  vegetable	TRSPHPPP
a15 dish-) and a	KPPPOXPP
a15 dish-) and pork	PXPPHPPP
a15 dish-) and salty	OTOPMPPP
a15 dish-) colon #02	NPNONZNO
a15 dish-) comma #02	NPOPNYMP
a15 dish-) comma a	MPPPONWP
a15 dish-) comma battered	PPMPSPPP
a15 dish-) comma egg	PVKPPPPP
a15 dish-) comma small	OPOPOOPT
a15 dish-) comma vegetarian	OVHPRPPP
a15 dish-) comma yellow	OOUPMPPP
a15 dish-) with bamboo	PUKPPPPP
a15 dish-) with brown	PKVPOPPP
a15 dish-) with cheese	PMRPQPPP
a15 dish-) with fried	O]FPOPPP
a15 dish-) with garlic	PVKPOPPP
a15 dish-) with grilled	PHYPOPPP
a15 dish-) with hot	PTNPOPPP
a15 dish-) with mash	PXIPPPPP
a15 dish-) with pepper	OLVPOPPP
a15 dish-) with rice	OUKPRPPP
a15 dish-) with soy	P[GPNPPP
a15 dish--  ayam	PZNPIPPP
a15 dish--  bowl	PPLPWOOP
a15 dish--  dry	PPSPNPPP
a15 dish-- and pea	PHPPYPPP
a15 drink()  blended	LPPPTPPP
a15 drink()  chestnut	OOKPWPPP
a15 drink()  cold	WOMPMPPP
a15 drink()  cracker	PMPPSPPP
a15 drink()  iced	OMMPWPPP
a15 drink()  lowsugar	OPVPJPPP
a15 drink()  pack	OPOPWPLP
a15 drink(-  orange	PPVPJPPP
a15 drink(-  water	OOMPUPPP
a15 drink-)  #02	SPPPSNLP
a15 drink-)  boiled	UPLPPPPP
a15 drink-)  iced	NOOWMPPP
a15 drink-)  sweet	NOVPMPPP
a15 drink-)  zero	NPMPVPPP
a15 egg()  #01	OPOPPJXP
a15 egg()  #exactg	PPPPPTLP
a15 egg()  cheese	PJSPSPPP
a15 egg()  fried	LNSPTPPP
a15 egg()  gravy	POHPYPPP
a15 egg() comma cheese	PTLPQPPP
a15 egg() comma pepper	PNRPPPPP
a15 egg() with cheese	PMNPUPPP
a15 egg(-  egg	RMGP[PPP
a15 egg-)  #unitcup	PPPPPLUP
a15 egg-)  #unitslice	PPPPPWJP
a15 egg-)  toast	PYPPHPPP
a15 egg-)  yolk	NPMPVPPP
a15 egg-) with a	LPPPOUPP
a15 egg-) with spinach	PXKPNPPP
a15 fat(-  oil	OMMPWPPP
a15 fish()  #exactg	OPPPOPTN
a15 fish()  #unitcup	PPPPPVJP
a15 fish()  #w2	POPPVONP
a15 fish()  avocado	PINPXPPP
a15 fish()  brown	PVMPMPPP
a15 fish()  corn	PKPPVPPP
a15 fish()  fish	MKSPVPPP
a15 fish()  mayonnaise	PNIPYPPP
a15 fish()  roe	OPNPTPPP
a15 fish()  salad	PLOPUPPP
a15 fish()  sweet	PTOPLPPP
a15 fish() with pea	NZJPOPPP
a15 fish() with rice	OXLPMPPP
a15 fish(- with springwater	OONPUPPP
a15 fish-)  rice	PWPPIPPP
a15 fish-) comma papadum	PKVPPPPP
a15 food1  #03	XOOOPOLP
a15 food1  feta	PPJPVPPP
a15 food2  bean	WLLPQPPP
a15 food2  filled	WOOPJPPP
a15 food2  grape	WKOOOPPP
a15 food2  kiwi	MOPPTPPP
a15 food2  meat	PPLPUPPP
a15 food2  medium	PUPPNKSP
a15 food2  mini	POMPWPNP
a15 food2  only	ENMPaPPP
a15 food2  orange	ONLPWPPP
a15 food2  rice	OMOPVPPP
a15 food2  seed	POLPUPPP
a15 food2  sugar	RNJPVPPP
a15 food2  tea	PSPPMPPP
a15 food2 comma cooked	MPKPYPPP
a15 food2 comma skinless	OOMLXPPP
a15 food2 with blanket	MONPWPPP
a15 food2 with milk	PMWPLPPP
a15 food3  #01	PPOPQUKO
a15 food3  #03	VOPPPONP
a15 food3  #04	MOUPQPOP
a15 food3  barbecue	OOLPUPPP
a15 food3  bean	MNJP\\PPP
a15 food3  butter	PXPPHPPP
a15 food3  chicken	PMHP[PPP
a15 food3  filled	XOPPIPPP
a15 food3  olive	PMOPTPPP
a15 food3  sayur	PUOPLPPP
a15 food3  style	LPOPVPPP
a15 food3  sugarfree	MPSOQPPP
a15 food3 comma #w0half	OPPPPPUM
a15 food3 comma homemade	KPKPZPPP
a15 food3 comma peeled	OPUPLPPP
a15 fruit()  #04	SOOPMPRP
a15 fruit()  #exactkg	HPPPMP^O
a15 fruit()  #exactlb	KPPPNPYO
a15 fruit()  #unitcup	TPPPOSJP
a15 fruit()  banana	OLSPRPPP
a15 fruit()  black	PUPPLPPP
a15 fruit()  cinnamon	OJPPWPPP
a15 fruit()  cream	POLPUPPP
a15 fruit()  grape	PWOPKPPP
a15 fruit()  honey	PXQPGPPP
a15 fruit()  jam	OKJP\\PPP
a15 fruit()  jelly	PMJPZPPP
a15 fruit()  juice	NNLPXPPP
a15 fruit()  leaf	NNNPWOOP
a15 fruit()  lemon	POMPTPPP
a15 fruit()  salad	PIPPXPPP
a15 fruit()  salsa	PLNPVPPP
a15 fruit()  soda	PRLPSPPP
a15 fruit()  tea	OJNPYPPP
a15 fruit()  topping	MPPPTPPP
a15 fruit()  vanilla	OPMPTPPP
a15 fruit()  watermelon	PVQPIPPP
a15 fruit() colon #exactg	OPPPPOWL
a15 fruit() comma skinon	RPTPJPPP
a15 grain()  #unitbowl	OPPPPLWO
a15 grain()  box	OPPPWOKP
a15 grain()  chili	PSOPNPPP
a15 grain()  cooked	KOZPMPPP
a15 grain()  fried	TPLPPPPP
a15 grain()  milk	PLMPXPPP
a15 grain()  noodle	PPJPVPPP
a15 grain()  paper	KONPYPPP
a15 grain()  small	OPOPNOYM
a15 grain() and sambal	PLTPPPPP
a15 grain() comma cooked	OPWPKPPP
a15 grain() with extra	VNNPOPPP
a15 grain() with tuna	PVJPPPPP
a15 grain(-  rice	QRKOSPOP
a15 grain-)  #01	PPPPOMTP
a15 grain-)  #unitbowl	PPPPPOUM
a15 grain-)  broth	POUPKPPP
a15 grain-) comma baked	PQLPTPPP
a15 grain-) comma cooked	OPXPIPPP
a15 grain-) with tomato	PNNPUPPP
a15 measure  #03	PPOPVNNP
a15 measure  bowl	OLOOMRTT
a15 measure  cheese	ULPPPPPP
a15 measure  coated	WPNPLPPP
a15 measure  egg	PMMPVPPP
a15 measure  energy	KSOONOTQ
a15 measure  from	UPOPMPPP
a15 measure  grilled	LTPPPPPP
a15 measure  potato	XINNRPPP
a15 measure  tea	ZGNOSPPP
a15 measure  vanilla	OPWPIPPP
a15 measure  white	POIPXPPP
a15 meat()  #unitpiece	PPPPOHZP
a15 meat()  #unitslice	OPPPPH[P
a15 meat()  all	LPVPNPPP
a15 meat()  black	PKQPUPPP
a15 meat()  cabbage	PVQPJPPP
a15 meat()  clear	NNPPUPPP
a15 meat()  dinner	JPPPWPPP
a15 meat()  filling	[OMPJPPP
a15 meat()  lettuce	PJPPVPPP
a15 meat()  oolong	PUOPKPPP
a15 meat()  pad	PLOPUPPP
a15 meat()  sambar	PKPPUPPP
a15 meat()  sauce	PMMPVPPP
a15 meat()  shio	PSUPHPPP
a15 meat()  shrimp	PPSPMPPP
a15 meat()  skinless	OPOWLPPP
a15 meat()  slice	PPOPZMKO
a15 meat()  teriyaki	NMNPXPPP
a15 meat()  tomato	PMMPVPPP
a15 meat()  vegetable	PKPPUPPP
a15 meat()  yolk	OPUPLPPP
a15 meat() and cabbage	PPMPSPPP
a15 meat() and pork	POKPWPPP
a15 meat() comma cooked	OPIPXPPP
a15 meat-)  #02	OPPPOIZP
a15 meat-)  #exactg	NPPPNPVO
a15 meat-)  #unitpiece	OPOPOLWP
a15 meat-)  #w0half	PPOPOPWL
a15 meat-)  baked	MRSPNPPP
a15 meat-)  breast	OONPUPPP
a15 meat-)  leg	NMOPWPPP
a15 meat-)  plate	PPOPWPJP
a15 meat-)  potato	PVNPLPPP
a15 meat-)  rice	PMNPVPPP
a15 meat-) comma coated	NPIPYPPP
a15 meat-) with a	NPPPNTPP
a15 meat-) with rice	OMNPVPPP
a15 milk()  protein	MPPPTPPP
a15 milk-)  #exactml	PPPPPLTP
a15 milk-) comma unsweetened	NPVPLPPP
a15 nut()  cream	PNJPXPPP
a15 nut()  stirfry	PMPPSPPP
a15 nut() comma chocolate	PMMPUPPP
a15 nut(-  butter	RNKPUPPP
a15 nut-)  #02	NPPPVNNP
a15 nut-) comma without	KPPPVPPP
a15 potato()  all	VOOPMPPP
a15 potato-)  #01	VPPPOQKP
a15 potato-) comma fresh	NPHPZPPP
a15 potato-) with light	POKPUPPP
a15 sandwich()  beef	POUPMPPP
a15 sandwich()  energy	OPPPOPTN
a15 sandwich()  grilled	OLWPOPPP
a15 sandwich()  jr	MNNPWPPP
a15 sandwich()  meal	LPOPUPPP
a15 sandwich()  medium	PPTPMUJP
a15 sandwich() comma small	NOYPPNNO
a15 sandwich() with wheat	OOJPYPPP
a15 sandwich() with white	OOIPZPPP
a15 sandwich(-  biscuit	PTPPLPPP
a15 sandwich(- with toast	NMLO[POO
a15 sandwich-)  egg	PMTPNPPP
a15 sandwich-)  from	YNNPKPPP
a15 sandwich-)  iced	OWMPMPPP
a15 sandwich-)  meal	HPOPYPPP
a15 sandwich-) colon #02	WPPPPMMP
a15 sandwich-) comma #w0half	NOOPOOWN
a15 sandwich-) with ground	OOUPMPPP
a15 sandwich-) with multigrain	OOVPLPPP
a15 sandwich-) with pickle	PMTPPPPP
a15 sandwich-) with salad	PVMPMPPP
a15 sandwich-) with wholemeal	OOVPMPPP
a15 sauce()  broth	PPKPVPPP
a15 sauce()  chicken	PPJPWPPP
a15 sauce()  dressing	PPLPTPPP
a15 sauce()  mixed	UPLPOPPP
a15 sauce()  rice	PNMPVPPP
a15 sauce()  wheat	ONLPWPPP
a15 sauce() and extra	SONPPPPP
a15 sauce() with a	OPPPMUPP
a15 sauce(-  cheese	QNMPUPPP
a15 sauce-)  rice	PTUPHPPP
a15 sauce-) and onion	PLMPWPPP
a15 sauce-) with a	VPPPOLPP
a15 seller  #04	POOPUPNP
a15 seller  #w0half	NPOPSKVO
a15 seller  mini	NNOPTRNP
a15 seller  sixinch	PPPPVOLP
a15 seller  small	JPPPVSMP
a15 seller  teriyaki	PPWPJPPP
a15 shake-)  chocolate	OMZPJPPP
a15 snack()  apple	OWNPMPPP
a15 snack() and cheese	PSPPMPPP
a15 snack() with peanut	PUMPNPPP
a15 snack(-  chip	ONNPVPPP
a15 snack(-  salad	PPVPJPPP
a15 snack(- and salsa	PNOPUPPP
a15 snack-)  pack	NPOPMPXP
a15 snack-) comma reducedfat	OPHPYPPP
a15 snack-- and vinegar	PONPUPPP
a15 soup()  #01	OPXPONMP
a15 soup()  #unitbowl	OPPPPMUO
a15 soup()  #unititem	PPPPPULP
a15 soup()  boiled	RVKPNPPP
a15 soup()  fried	PXNPJPPP
a15 soup()  no	UPPPKPPP
a15 soup()  noodle	UNPPMPPP
a15 soup()  only	UPPPLPPP
a15 soup()  rice	PWOPJPPP
a15 soup()  soup	VRMSHPPP
a15 soup()  spicy	OKYPMPPP
a15 soup()  走葱	MOOWNPPP
a15 soup() with ginger	PLUPOPPP
a15 soup(-  soup	OLJP\\PPP
a15 soup-)  #01	OPPPOXIP
a15 soup-)  #02	OPUPOSKP
a15 soup-)  #w0half	NOLPOWUL
a15 soup-)  ayam	PNLPVPPP
a15 soup-)  chicken	PNWPKPPP
a15 soup-)  cup	MPOPMPXP
a15 soup-)  lobster	PMMPVPPP
a15 soup-)  soup	MMPPVPPP
a15 soup-)  tomato	PJYPMPPP
a15 soup-) comma egg	PMTPOPPP
a15 soup-) with fishcake	PMTPOPPP
a15 soup-) with fried	PKVPOPPP
a15 soup-) with shrimp	PKXPNPPP
a15 soup--  noodle	ONLPYPPP
a15 spice()  beef	PPJPWPPP
a15 spice()  chicken	PMMPWPPP
a15 spice()  dressing	PPJPVPPP
a15 spice()  leaf	NNNPXPOP
a15 spice()  level	QPMPUPOP
a15 spice()  mayonnaise	POIPXPPP
a15 spice()  rice	PMKPXPPP
a15 spice() comma #02	VPPPPLPP
a15 sugar()  #02	NPPPOQKX
a15 sugar()  butter	PLNPWPPP
a15 sugar()  energy	KPSPSPOQ
a15 sugar()  roasted	ONNPUPPP
a15 sugar()  soy	PLOPUPPP
a15 sugar() and #01	OPPPPLVP
a15 sugar() comma #exactg	OPPPPOVL
a15 sugar() with a	MPPPWMPP
a15 sugar() with cake	VNOPNPPP
a15 sweet()  #01	OPPPOLWP
a15 sweet()  #exactg	TPPPQKQO
a15 sweet()  #w2	OONPNOWP
a15 sweet()  a	TPPPNOPP
a15 sweet()  anko	PNVPLPPP
a15 sweet()  base	KOPPVPPP
a15 sweet()  blueberry	OLWPMPPP
a15 sweet()  coconut	ONMPVPPP
a15 sweet()  filled	ROOPPPPP
a15 sweet()  finger	NPOPVPOO
a15 sweet()  homemade	TPPPLPPP
a15 sweet()  jam	OVOPKPPP
a15 sweet()  kind	MPPPTPPP
a15 sweet()  matcha	PKQPTPPP
a15 sweet()  milk	PTMPOPPP
a15 sweet()  mini	ONPPKPXP
a15 sweet()  pack	OPPPXPJP
a15 sweet()  small	MOOPULUP
a15 sweet()  top	IPPPYPPP
a15 sweet()  vermouth	NONPTPPP
a15 sweet() comma plain	LNXPNPPP
a15 sweet() comma reducedfat	OPMPTPPP
a15 sweet() with strawberry	PUKPPPPP
a15 sweet() with syrup	M\\JPMPPP
a15 sweet(-  tea	PTPPLPPP
a15 sweet-)  #01	NOOPNOWP
a15 sweet-)  #02	TPOPSMNP
a15 sweet-)  bar	MPOPXPLP
a15 sweet-)  black	JPXPNPPP
a15 sweet-)  buttered	NWMPNPPP
a15 sweet-)  filled	VOOPLPPP
a15 sweet-)  green	PMUPNPPP
a15 sweet-)  mini	PPWPNPLP
a15 sweet-)  oat	OIOPZPOP
a15 sweet-)  peanut	PNYPIPPP
a15 sweet-)  red	PMVPMPPP
a15 sweet-)  set	VPPPJPPP
a15 sweet-)  taro	PLXPLPPP
a15 sweet-) colon #exactg	PPPPPQQN
a15 sweet-) comma homemade	LPNPWPPP
a15 sweet-) comma icecream	PNUPMPPP
a15 sweet-) comma small	OPOPOMWO
a15 sweet-) with berry	OWKPPPPP
a15 sweet-) with chocolate	PNVPLPPP
a15 sweet-) with icing	PNVPMPPP
a15 unknown1  #01	TPPOTLMP
a15 unknown1  #05	VOOOPOON
a15 unknown1  a	WOPPPKPP
a15 unknown1  added	MOOQTPPP
a15 unknown1  apple	WKPOPPPP
a15 unknown1  bun	PONPSPPP
a15 unknown1  cheese	MNNXPPPP
a15 unknown1  chicken	OVMQNPPP
a15 unknown1  crisp	UNOOPPPP
a15 unknown1  drink	VPPLOPPP
a15 unknown1  fat	NPPVMPPP
a15 unknown1  fried	QOKVOPPP
a15 unknown1  ham	LNOURPPP
a15 unknown1  iced	HWNOTPPP
a15 unknown1  mayonnaise	KPOWPPPP
a15 unknown1  rice	SNLSQPPP
a15 unknown1  shell	LPOUPPPP
a15 unknown1  要	TPONPPPP
a15 unknown1 comma onion	ULOPPPPP
a15 unknown2  #03	TOPPSOLP
a15 unknown2  #exactkg	WPPPPKOP
a15 unknown2  beef	VNNNPPPP
a15 unknown2  energy	WPPPPPLN
a15 unknown2  single	UPPPKPPP
a15 unknown2  spiced	ULOPPPPP
a15 unknown3  #03	TOPPTMNP
a15 unknown3  #04	ZOOOPNMO
a15 unknown3  #exactg	NOOPMPVQ
a15 unknown3  #w1	WPPPPMNP
a15 unknown3  #w3	UNPPNNRP
a15 unknown3  apple	NXMPNPPP
a15 unknown3  banana	IXOPPPPP
a15 unknown3  bread	WMPPMPPP
a15 unknown3  cabbage	PSSPJPPP
a15 unknown3  chicken	QNMOVPPP
a15 unknown3  item	KPOPRSPP
a15 unknown3  kimchi	PKLPYPPP
a15 unknown3  mango	PIOPXPPP
a15 unknown3  sauce	LLSOVPPP
a15 unknown3  smoked	PLNPWPPP
a15 unknown3  spicy	KOKUVPPP
a15 unknown3  sugar	PLMPXPPP
a15 unknown3 line hot	JWOPPPPP
a15 vegetable()  #exactg	NPPPOONU
a15 vegetable()  #exactlb	IPPPMP\\N
a15 vegetable()  #unitbowl	PPPPPUIS
a15 vegetable()  #unititem	PPPPPNSP
a15 vegetable()  #unitslice	PPPPPXIP
a15 vegetable()  #w0half	OUMPNVMO
a15 vegetable()  #w1	UPPPOOMP
a15 vegetable()  apple	PKPPVPPP
a15 vegetable()  avocado	PVQPIPPP
a15 vegetable()  brioch	PHOPYPPP
a15 vegetable()  carrot	PRTPJPPP
a15 vegetable()  cilantro	PNWPLPPP
a15 vegetable()  curry	PNHPZPPP
a15 vegetable()  dal	PWPPIPPP
a15 vegetable()  energy	PPPPOPKW
a15 vegetable()  fish	PLMPWPPP
a15 vegetable()  fried	PPRPNPPP
a15 vegetable()  goma	POSPNPPP
a15 vegetable()  juice	OOKPWPPP
a15 vegetable()  mayonnaise	PQWPHPPP
a15 vegetable()  noodle	PSSPJPPP
a15 vegetable()  pesto	PJQPUPPP
a15 vegetable()  red	QVMPLPPP
a15 vegetable()  relish	PPNPSPPP
a15 vegetable()  roasted	OXNPKPPP
a15 vegetable()  salad	PEOP[PPP
a15 vegetable()  sauce	PNUPMPPP
a15 vegetable()  sesame	PSOPNPPP
a15 vegetable()  small	OSOPNPLT
a15 vegetable()  stick	SOOPSONP
a15 vegetable() and a	KPPPPWOP
a15 vegetable() and new	LVOPOPPP
a15 vegetable() and tomato	OIOPZPPP
a15 vegetable() comma boiled	OPSPNPPP
a15 vegetable() comma cooked	MPLPWPPP
a15 vegetable() comma green	OOUPMPPP
a15 vegetable() comma homemade	LPLPXPPP
a15 vegetable() comma raw	PPVPKPPP
a15 vegetable() comma roasted	LOXPMPPP
a15 vegetable() comma small	OOOPPUJU
a15 vegetable() comma tomato	POMPUPPP
a15 vegetable() line rice	PTMPPPPP
a15 vegetable() stop #exactg	OPPPPOVM
a15 vegetable() with light	PPTPKPPP
a15 vegetable() with salt	PWNPMPPP
a15 vegetable() with sourdough	OMNPVPPP
a15 vegetable(-  broccoli	PPUPKPPP
a15 vegetable-)  #01	PPPPOVKP
a15 vegetable-)  #02	OPPPPVKP
a15 vegetable-)  #unitbowl	PPPPPWIP
a15 vegetable-)  chickpea	PLNPVPPP
a15 vegetable-)  lemon	PSOPOPPP
a15 vegetable-)  noodle	PMKPXPPP
a15 vegetable-)  pork	PJOPXPPP
a15 vegetable-)  rice	PZNPHPPP
a15 vegetable-)  small	PPPPOTMP
a15 vegetable-) comma cooked	LORPSPPP
a15 vegetable-) comma fresh	OPKPWPPP
a15 vegetable-) with garlic	PLTPPPPP
a15 vegetable-) with vinaigrette	OUMPNPPP
a15 yogurt()  #05	LOOPTPRP
a15 yogurt()  banana	PXMPKPPP
a15 yogurt()  energy	RPPPLPTP
a15 yogurt()  nonfat	NOMPWPPP
a15 yogurt-)  #02	PPPPPUKP
a15 yogurt-)  #exactg	PPPPOJWP
a15 yogurt-)  vanilla	POJPWPPP
a16 #01  alcohol()	NWLPPPPP
a16 #01size  food2	WKOPPPPP
a16 #02  cured()	SOOPPPPP
a16 #02  dish()	OVMPOPPP
a16 #02  sauce()	KWNPPPPP
a16 #02  sugar()	PULPPPPP
a16 #02  sweet(-	MZKPOPPP
a16 #02  vegetable(-	PWJPPPPP
a16 #02 colon #01	SPPPQLPP
a16 #02 with sauce(-	PSMPPPPP
a16 #03  dish()	ONUPOPPP
a16 #03  fruit()	KYMPPPPP
a16 #03  nut()	OWLPOPPP
a16 #04  chatter	PLOPVPPP
a16 #04  food3	WJOPPPPP
a16 #exactg  alcohol()	PTMPPPPP
a16 #exactg  bread()	NZKPOPPP
a16 #exactg  cafe()	LWNPPOPP
a16 #exactg  cereal(-	PVKPOPPP
a16 #exactg  dish(-	MWNPOPPP
a16 #exactg  drink(-	M\\JPOOPP
a16 #exactg  egg(-	PTLPPPPP
a16 #exactg  fish(-	PXIPPPPP
a16 #exactg  fruit(-	PVKPPPPP
a16 #exactg  meat(-	PWKPOPPP
a16 #exactg  sandwich(-	PYJPOPPP
a16 #exactg  sugar()	YLLPPPPP
a16 #exactg  sugar(-	PVKPPPPP
a16 #exactg comma bread()	OULPPPPP
a16 #exactg with fruit()	PSMPPPPP
a16 #exactlb  detail	SRLPPPPP
a16 #exactml  fruit()	OSNPPPPP
a16 #exactml  unknown3	KSSPOPPP
a16 #exactoz  detail	NJXQOPPP
a16 #exactoz  milk(-	PNSPPPPP
a16 #unitcan  detail	XKNPPPPP
a16 #unitcup  #05	UOPPPPPM
a16 #unitcup  cafe()	OULPPPPP
a16 #unitcup  unknown2	TLPPPPPP
a16 #unitglass  alcohol()	PSMPPPPP
a16 #unitglass  detail	KTKVPPPP
a16 #unititem  detail	PULPPPPP
a16 #unitplate  detail	RSLPPPPP
a16 #unitplate  unknown3	VMOOOPPP
a16 #unitserving  detail	NUNPPPPP
a16 #unitserving  unknown3	JQOWPPPP
a16 #unitslice  food2	NOUPOPPP
a16 #unittablespoon  yogurt()	PTLPPPPP
a16 #unitteaspoon  fat(-	PULPPPPP
a16 #w0half  bread()	RRMPPPPP
a16 #w0half  dish()	OYJPOPPP
a16 #w0half  grain()	VNKOSPPP
a16 #w0half  sweet()	NZJPOPPP
a16 #w1  chatter	YJOPOPPP
a16 #w1  food3	LOVPOPPP
a16 #w1  sweet()	NWLPPPPP
a16 #w1  sweet(-	JWOPPPPP
a16 #w2  fruit()	KUPPPPPP
a16 #w2  unknown3	TMNOTOPP
a16 #w3  #w4	UNOOPOOP
a16 #x2 with vegetable()	PUKPPPPP
a16 7up  detail	MMNPWPPP
a16 ^  alcohol(-	JSOVPNPP
a16 ^  aunit	OOPPPTPP
a16 ^  bread()	KWPPPOPP
a16 ^  cereal(-	KXOPPNPP
a16 ^  cured()	MUPPPPPP
a16 ^  drink(-	JYOPPNPP
a16 ^  grain(-	LXNPONPP
a16 ^  meat()	PROPPOPP
a16 ^  nut(-	LWOPPOPP
a16 ^  sandwich()	PQPPPOPP
a16 ^  sauce(-	MVOPPOPP
a16 ^  snack()	G[PPPOPP
a16 ^  soup()	ORPPPPPP
a16 a  alcohol()	NYJPPPPP
a16 a  alcohol(-	IZMPPPPP
a16 a  bread(-	ONTOQOPP
a16 a  cafe()	PVLPOPPP
a16 a  drink()	PSNPOPPP
a16 a  grain(-	TLQPPPPP
a16 a  meat(-	SMPPPPPP
a16 a  potato(-	OSMPPPPP
a16 a  sandwich(-	MPXPLPPP
a16 a  seller	KVPPPPPP
a16 a  snack()	TLRPPPPP
a16 a  sweet(-	QVMOOOOO
a16 a  yogurt()	KYMPPPPP
a16 about  #03	KPPPPUPP
a16 about  #04	IPPPPSTP
a16 about  #w4	MOOPPRTO
a16 actually  #w2	MPPPPPSP
a16 added  a	KPPPPVPP
a16 added  cured()	LYMNPPPP
a16 added  detail	KVMORPPP
a16 after  #w2	VPOPPPLP
a16 after  chatter	JPVPPPPP
a16 air  food3	MNLPYPPP
a16 all  fruit()	VJPPPPPP
a16 almond  #unit	PPPPPKVP
a16 aloo  vegetable()	PHOPXPPP
a16 am  fruit()	MUPOPPPP
a16 anyway  #01	NPPPPSPP
a16 apple  #unit	TPPPPTHP
a16 apple  spice()	OJOPYPPP
a16 apple colon food3	OOMPVPPP
a16 apple comma detail	SORPLPPP
a16 approx  energy	OPPPPPNT
a16 apricot  #w0	OPPPWPLO
a16 around  #w3	WOOOPPMO
a16 asize  unknown2	UMOPOPPP
a16 asize  unknown3	ULPPPPPP
a16 at  #02	ZPPPPJMP
a16 at  #03	VPOPPNNP
a16 at  #w0	WPOPPONO
a16 at  cafe()	XLNOOPPP
a16 at  detail	UPNPNPPP
a16 at  food3	SOOPOPPP
a16 at  vegetable()	YINPPPPP
a16 ate  #0/00	MOOOOOPY
a16 ate  #01	KPPPPRTP
a16 ate  #02	IPPPPQWP
a16 ate  #03	LPPPPQSP
a16 ate  #w1	KPPPPQTP
a16 ate  detail	WOMPNPPP
a16 aunitbit  sauce(-	PKUPPPPP
a16 aunitbite  vegetable()	WJPPPPPP
a16 aunitbowl  detail	UMOPPPPP
a16 aunitcup  fruit()	JYMPPPPP
a16 aunitcup  milk(-	OSROOOOO
a16 aunitglass  alcohol()	NWLPPPPP
a16 aunithandful  measure	OVOPONPP
a16 aunithandful  vegetable(-	PMTPPPPP
a16 aunitteaspoon  fat()	OWLPOPPP
a16 avalakki with nut()	PNSPOPPP
a16 avocado  #unit	PPPPPMVN
a16 avocado  grain()	PPUPLPPP
a16 avocado  grain(-	PMPPSPPP
a16 avocado comma detail	PPUPLPPP
a16 ayam  dish-)	PNMPVPPP
a16 b  #02	SPPPPNOP
a16 bacon  #02	OPPPPKVP
a16 bacon  cheese()	PMMPWPPP
a16 bacon  food3	POXPIPPP
a16 bad  fruit()	UNOOPPPP
a16 bajji  #02	PPPPPMTP
a16 banana  cafe()	PUPPKPPP
a16 banana  cereal()	PKPPVPPP
a16 banana  measure	OOUPQRJO
a16 banana  shake(-	PNPPSPPP
a16 banana  sweet(-	PLOPUPPP
a16 banana comma chatter	TPMPOPPP
a16 bar  cafe()	PMVPMPPP
a16 barli  detail	NPMPVPPP
a16 barra and dish-)	PUPPLPPP
a16 bean  #02	PPPPPTLP
a16 bean  dish()	PLLPXPPP
a16 bean  grain()	PNXPKPPP
a16 bean  meat()	PPJPVPPP
a16 bean and detail	TPNPNPPP
a16 bean comma unknown1	MPPPTPPP
a16 beef  chatter	KPUPPPPP
a16 beef  dish-)	POKPWPPP
a16 beef  fish()	POSPNPPP
a16 beef  grain()	PMOPUPPP
a16 beef  measure	PPNPWONO
a16 beef  unknown3	KNUPSPPP
a16 beef and dish-)	PNVPNPPP
a16 beef and meat()	POKPWPPP
a16 beer  fish(-	PNLPVPPP
a16 beet  sauce()	PPIPXPPP
a16 between  sweet()	MOUPPPPP
a16 bhel  measure	PPWPNPKP
a16 bibimbap  unknown3	XONPLPPP
a16 big  cheese()	ULPPPPPP
a16 bing  vegetable()	PMUPNPPP
a16 biryani  dish-)	POVPKPPP
a16 blood  fruit()	OONPUPPP
a16 blueberry  chatter	LWPPNPPP
a16 bought  a	RPPPPOPP
a16 bowl  chatter	VONPNPPP
a16 bowl  fish()	PNUPMPPP
a16 bowl  grain()	OQVPJPPP
a16 bowl  meat(-	PNUPNPPP
a16 bowl  unknown3	VOMPNPPP
a16 bowl  vegetable(-	PKVPOPPP
a16 bowl colon detail	NNVPOPPP
a16 bowl colon food1	WPMPMPPP
a16 braised  unknown3	JSPPSPPP
a16 bread with cheese()	PTMPPPPP
a16 bread with fat()	PKVPPPPP
a16 breast  detail	NTTPKPPP
a16 breast comma a	LPPPPVOP
a16 brisket  grain()	NKOPXPPP
a16 broccoli  chatter	RUOPIPPP
a16 broccoli  food3	MNLPZPPP
a16 broth with meat()	OPTPNPPP
a16 brunch with unknown3	TONPPPPP
a16 buckwheat  grain()	PPJPVPPP
a16 buldak  #02	PPPPVOLP
a16 bulgur  unknown3	NUPPNPPP
a16 bun  chatter	UOOPMPPP
a16 bun comma measure	NPNPZPKP
a16 bun line cafe(-	PUKPPPPP
a16 bun with cheese()	OKQPUPPP
a16 bun with fat()	OUMPOPPP
a16 burger  detail	LUUPKPPP
a16 burger  unknown1	UPNPNPPP
a16 burrito  meat()	PPVPJPPP
a16 butter  #02	NPPPVOMP
a16 butter  #unit	PPPPPKVP
a16 butter  bread()	PKOPVPPP
a16 butter  food2	OQUPKPPP
a16 butter  sugar(-	PWNPKPPP
a16 butter  sweet()	OLJP[PPP
a16 butter  sweet(-	PMOPTPPP
a16 butter and sugar()	RLQPRPPP
a16 cabbage  sauce()	PRVPHPPP
a16 cabbage  vegetable()	PQRPMPPP
a16 cake  #unit	PPPPPNSP
a16 cake  detail	JPXPNPPP
a16 cake  vegetable()	PTNPOPPP
a16 cake with detail	NYLPOOPP
a16 cake with nut(-	PUMPOPPP
a16 can  measure	PVPPPKPP
a16 candy  fruit()	PMNPUPPP
a16 carrot  meat()	PPUPKPPP
a16 cashew  dish()	PMPPSPPP
a16 cashew  sauce()	PONPSPPP
a16 celebrated with a	JPPPPVPP
a16 cereal  chatter	OPVPKPPP
a16 chaat  unknown3	XOMPMPPP
a16 chai  #02	PPPPPSMP
a16 chapati  #02	OPPPOMUP
a16 cheese  bread(-	OLPPUPPP
a16 cheese  dish()	PLOPVPPP
a16 cheese  dish(-	UMOPOPPP
a16 cheese  vegetable()	PVRPHPPP
a16 cheese and detail	PNQPQPPP
a16 cheese with bread()	OLUPPPPP
a16 chicken  #w0	OOOPNOXN
a16 chicken  chatter	RSPPKPPP
a16 chicken  dish()	VMNPQPPP
a16 chicken  food2	MRMPUPPP
a16 chicken  meat()	PNGP[PPP
a16 chicken  meat-)	OLLPYPPP
a16 chicken  potato()	PNOPSPPP
a16 chicken  potato(-	PWOPKPPP
a16 chicken  sandwich()	PLOPUPPP
a16 chicken  soup()	PKNPWPPP
a16 chicken  unknown3	LKWOTPPP
a16 chicken comma detail	MOMPWPPP
a16 chicken with dish()	PULPOPPP
a16 chicken with dish-)	PHNP[PPP
a16 chickpea  detail	OOVPMPPP
a16 chip  chatter	WOOPLPPP
a16 chip  fruit()	OVMPNPPP
a16 chip  measure	OPNPMPUP
a16 chip  sweet(-	PKNPWPPP
a16 chip  unknown3	OWOPKPPP
a16 chip with sauce()	PTNPNPPP
a16 chocolate  detail	JNOPYPPP
a16 chocolate  measure	OPPPVOMP
a16 chocolate  spice(-	POJPWPPP
a16 chutney  cafe()	OUOPLPPP
a16 cinnamon  sugar()	PPLPUPPP
a16 clif  measure	OPOPUPNP
a16 coated with food2	MOUPOPPP
a16 coconut  dish-)	POMPTPPP
a16 coffee  cafe()	OMNPVPPP
a16 coffee  measure	LOUPLPUO
a16 coffee  shake-)	PUPPKPPP
a16 coffee with milk(-	PUKPPPPP
a16 coffee with sauce()	OXKPNPPP
a16 coke and a	VPPPPKPP
a16 cold  meat()	VMOOOPPP
a16 con  unknown3	KPUPPPPP
a16 cooked  cheese()	PWNPKPPP
a16 cooked  grain()	PLPPTPPP
a16 cooked comma detail	OULPOPPP
a16 cooky  unknown2	MPPPSPPP
a16 cooky comma detail	PPIPWPPP
a16 corn  sauce()	PQKPTPPP
a16 corn  vegetable(-	PUPPKPPP
a16 cracker  #03	MOPPOOVP
a16 cracker  measure	NONPXPLP
a16 cracker  sauce()	UQOPKPPP
a16 cracker and cheese()	PSPPMPPP
a16 crazy  cheese()	PPJPVPPP
a16 cream  sauce-)	QNMPTPPP
a16 cream  sweet()	POMPTPPP
a16 cream  sweet-)	PTPPLPPP
a16 cream and vegetable()	PLMPWPPP
a16 cream comma measure	PPMPPRUL
a16 crepe with fruit()	PVJPPPPP
a16 crepe with sugar()	PMTPOPPP
a16 crisp  measure	NOPPPUNP
a16 crispy  dish-)	PMLPVPPP
a16 crumpet with sugar()	NWMPOPPP
a16 crusty  bread()	PQPPPPPP
a16 cucumber  grain()	POVPKPPP
a16 cup  cafe(-	PPUPKPPP
a16 curd  dish-)	PLOPUPPP
a16 curry  dish()	OKOPWPPP
a16 curry with grain()	OMMPWPPP
a16 curry with vegetable()	PXHPPPPP
a16 dakgalbi with cheese()	PUOPMPPP
a16 dal  #02	NPPPPXKP
a16 dal  measure	OPPPUQLP
a16 dark  detail	PNNPTPPP
a16 day  #01	TPPPPMPP
a16 day  #02	[OPPPJMP
a16 day  #03	UOPPPMPP
a16 day  #04	RPPPPOOP
a16 daz  cafe(-	PMPPTPPP
a16 deopbap  detail	VMMPOPPP
a16 didnt  measure	VPPPOLOP
a16 dinner  dish()	JVPPPPPP
a16 dinner  fish()	LUPPPPPP
a16 dinner with sauce(-	PQRPNPPP
a16 dipped with food3	NOTPPPPP
a16 domino  food3	ONOPUPPP
a16 don  detail	ZMJPNPPP
a16 dosa  #02	OPPPPLUP
a16 double  unknown1	KPWPNPPP
a16 dressing  #unit	OPOPORMT
a16 drink  detail	XPNPKPPP
a16 drink comma detail	OPLPUPPP
a16 drumstick comma detail	OPKRUPPP
a16 dry  #unit	PPPPPPWJ
a16 dry  unknown3	\\OJPLPPP
a16 duck  egg()	PNKPWPPP
a16 duck  food1	KNOPYPPP
a16 eating  a	LPPPPTPP
a16 egg  #exact	PPPPPUKP
a16 egg  chatter	RSNPNPPP
a16 egg  detail	ONRPRPPP
a16 egg  fruit()	PSNPOPPP
a16 egg  grain()	PJRPTPPP
a16 egg  meat()	VPSPHPPP
a16 egg  sweet()	PNLPVPPP
a16 egg comma cheese(-	PMSPPPPP
a16 egg comma vegetable()	PSNPOPPP
a16 eggplant  dish()	VNPPLPPP
a16 energy  chatter	YIPPNPPP
a16 energy  dish(-	VJPPPPPP
a16 enjoyed  #exact	MPPPPTOP
a16 enjoyed  a	JPPPPVPP
a16 espresso  chatter	XPNPJPPP
a16 extra  #w2	OJPPPYNP
a16 extra  aunit	LOPOPSUO
a16 extra  bean(-	OTNOQPPP
a16 extra  cheese()	MWNOPPPP
a16 extra  detail	POJOYPPP
a16 extra  egg()	J\\MNOPPP
a16 extra  food2	KWOOOPPP
a16 extra  meat(-	PVMPOPPP
a16 extra  sauce()	MZNOLPPP
a16 extra  sugar()	OUNOOPPP
a16 extra  vegetable()	NWNONPPP
a16 fage  detail	OOIPZPPP
a16 farmhouse  drink(-	PUPPKPPP
a16 fastfood comma measure	NPNPXPMO
a16 fat  chatter	LOOPVPPP
a16 filled with detail	KM[POPPP
a16 filled with food2	NNUOQOOO
a16 filled with fruit()	NKXPOPPP
a16 filled with sauce(-	PNTPOPPP
a16 filled with sweet()	ONVPOPPP
a16 filled with vegetable()	PNNPTPPP
a16 fish  grain()	PLPPTPPP
a16 fish and dish-)	RMOPTPPP
a16 fish comma snack()	PKVPPPPP
a16 for  #03	VOOPPONP
a16 for  cafe()	XJOOPPPP
a16 for  measure	UPPPPPMP
a16 for  sweet()	XKNOPPPP
a16 fresh  detail	TKMPSPPP
a16 fresh  unknown3	NMOPWPPP
a16 fresh and detail	OPLPUPPP
a16 fresh comma detail	OPPPRPPP
a16 fried  dish-)	OLLPYPPP
a16 fried  unknown3	JOOPXPPP
a16 fried  vegetable(-	PLPPUPPP
a16 frittata  measure	PUPPIPSP
a16 from  #02	LPOPPWNP
a16 from  #unit	LPPPPRKW
a16 from  a	VPPPPMOP
a16 from  aunit	YPOOPOJO
a16 from  chatter	WPMONPPP
a16 from  detail	LOSPSPPP
a16 from  dish()	[OIOPPPP
a16 from  dish(-	[IMPPPPP
a16 from  food3	XNGOUPOP
a16 from  fruit()	OPSOPPPP
a16 from  measure	WPOPQOKP
a16 from  seller	VNOOOPOO
a16 from  unknown2	JPVPPPPP
a16 frozen  #w1	WPOPPOKP
a16 frozen  fruit()	PLIP[PPP
a16 fruit  chatter	LPPPUPPP
a16 fry  energy	PPPPOPOR
a16 full  measure	LOPPPQUP
a16 fun  #w0	WPLPPOOP
a16 fun  soup-)	PPWPIPPP
a16 garlic  grain()	PMLPWPPP
a16 glazed with sugar()	PLUPPPPP
a16 glenfiddich  #03	MPPPTPPP
a16 gnocchi  #exact	TPPPPPLP
a16 go  fruit()	ULOPPPPP
a16 goreng  dish-)	PIJP^PPP
a16 goreng  unknown3	XNOPLPPP
a16 got  #02	KPPPPSSP
a16 got  dish()	NRPPPPPP
a16 grapefruit  drink()	OPLPUPPP
a16 grapefruit comma detail	PPJPVPPP
a16 grit with drink()	POMPUPPP
a16 ground  meat()	PPKPUPPP
a16 guo  detail	KOXPNPPP
a16 gyro with chatter	KPUPPPPP
a16 gyudon  measure	OPMPNPWP
a16 had  #02	LPPPPNST
a16 had  #03	KPPPPPUP
a16 had  #exact	LPPPPVPO
a16 had  cafe()	IXPPPPPP
a16 had  detail	JWPPPPPP
a16 had  dish(-	NTQOOOPP
a16 had  fish()	JVRPPOPP
a16 had  soup(-	MSPPPPPP
a16 had  sweet()	VMOOPPPP
a16 had  unknown3	KUPPPPPP
a16 harissa  meat()	POJPVPPP
a16 hiyayakko  bean()	PTOPMPPP
a16 homemade  dish()	MSPPPPPP
a16 honey  chatter	VPPPJPPP
a16 honey  detail	ONNPUPPP
a16 horoyoi  fruit()	PNUPMPPP
a16 hot  detail	PPWNKPPP
a16 hot  drink()	QOOPQPPP
a16 i  detail	XJOPPPPP
a16 ice  chatter	LPPPUPPP
a16 iced  chatter	XPOPIPPP
a16 iced  measure	PPOPNPVN
a16 iced  unknown3	KPWPOPPP
a16 icing with sweet()	VNOPNPPP
a16 idli  #02	OPPPOMTP
a16 incl  grain()	PLUPPPPP
a16 injera  unknown3	OVPPLPPP
a16 into  measure	SONPUOMN
a16 jagariko  snack-)	PPVPJPPP
a16 jam comma #exact	OPPPPOUM
a16 jan  #02	TPPPPPLP
a16 juice  detail	^OJPIPPP
a16 just  #01	LPPPPRSP
a16 just  #w1	OPOPPOTP
a16 just  cafe(-	MTPPOPPP
a16 just  vegetable()	MNVPPPPP
a16 kiwi comma detail	TPNPNPPP
a16 kopi  detail	NPIPZPPP
a16 krispy  measure	PPOPVPLP
a16 lamb  dish()	POKPVPPP
a16 large  detail	POVLPPPP
a16 lasagna with food2	SNLPSPPP
a16 later  a	MPPPPTPP
a16 latte  chatter	XONPLPPP
a16 latte  detail	MNZOLPPP
a16 latte  measure	OPNPMOXP
a16 latte  unknown3	MOSUMPPP
a16 latte and a	TPPPONPP
a16 latte with food2	UOMPOPPP
a16 latte with milk(-	ONTPOPPP
a16 leftover  grain()	SLSPNPPP
a16 leftover  meat()	IVRPOPPP
a16 leftover  potato()	MMWPOPPP
a16 lemak with dish-)	POMPTPPP
a16 lemon  food2	NNLPXPPP
a16 lemon  fruit()	PLMPWPPP
a16 lemongrass  meat()	PNJPXPPP
a16 lentil  detail	OPUPLPPP
a16 lettuce  chatter	LONPWPPP
a16 lettuce  sauce()	PPXPHPPP
a16 level  #02	SOOOVNLO
a16 like  #03	JPPPPRQS
a16 like  #04	KPPPPPUP
a16 like  a	ZPPPPEQP
a16 lime  drink()	PMNPUPPP
a16 lime  grain()	PPIPWPPP
a16 log  a	KPPPPUPP
a16 long  food2	LNNPYPOP
a16 lowsalt comma detail	OPLPVPPP
a16 lowsugar  detail	OOSTKPPP
a16 lowsugar with drink()	PPNPRPPP
a16 lunch  dish()	IYOPPPPP
a16 lunch  dish(-	JVNPSPPP
a16 lunch  energy	OPPPPOPS
a16 lunch  soup()	JVPOPPPP
a16 lunch  vegetable()	LUOPPPPP
a16 m  detail	MPTPPPPP
a16 m and sweet-)	OOOPUOPP
a16 mac and dish-)	PIPPYPPP
a16 macchiato  detail	PPSPMPPP
a16 mackerel  #w0	OPLPPWOP
a16 made  dish()	FZPPPPPP
a16 made  dish(-	JWPPPPPP
a16 made  soup(-	LTPPPPPP
a16 maggi with vegetable()	PVLPOPPP
a16 mango  sauce()	PNNPTPPP
a16 mango  unknown1	VPPPLPPP
a16 mango comma chatter	VPLPNPPP
a16 masala  detail	TOOPOPPP
a16 matcha  unknown3	LONOXPPP
a16 mayonnaise  vegetable()	PVQPIPPP
a16 mayonnaise with a	KPPPNXPP
a16 meal  measure	PPVPOPKP
a16 meat comma vegetable()	PLOPVPPP
a16 meatball  detail	OOLPVPPP
a16 mee  soup-)	UNLPQPPP
a16 mee  unknown3	MNNPWPPP
a16 mi  detail	PKVPOPPP
a16 milk  #05	KOTPOPSP
a16 milk  #exact	OOPPONVN
a16 milk  cafe(-	PGMP\\PPP
a16 milk  sugar()	PXOPJPPP
a16 milk  unknown1	WPOPLPPP
a16 milk and a	LOPPOWOP
a16 milk and fruit()	PTLPPPPP
a16 mint  sauce()	POJPWPPP
a16 minus  chatter	IPPWPPPP
a16 minus  potato()	LONVPPPP
a16 mix  nut()	PNWPJPPP
a16 more  sweet()	KWPPPPOP
a16 morning  cafe()	ULPPPPPP
a16 muffin  measure	OONPRUMP
a16 mushroom  #exact	OPPPOQMT
a16 mushroom  dish-)	PSQPLPPP
a16 my  cafe()	JZNOOPPP
a16 my  cafe(-	MXMPOPPP
a16 my  food3	UMPPOPPP
a16 my  grain()	YLPPOMPP
a16 my  measure	VOOPOQMP
a16 my  sandwich(-	HXPPPPPP
a16 my  sugar()	XLNOPPPP
a16 my  vegetable()	TMOOPPPP
a16 night  meat()	LTPPPPPP
a16 no  #01	QPPOVNMP
a16 no  bread()	KOOUSPPP
a16 no  chatter	POOSPPPP
a16 no  cheese()	MOOUQPPP
a16 no  detail	MPPWMPPP
a16 no  dish()	HPPYPPPP
a16 no  fat()	JOOXQPPP
a16 no  food2	JOOYOPPP
a16 no  food3	JOOYOPPP
a16 no  meat()	MOOVPPPP
a16 no  nut()	IONYPPPP
a16 no  sauce()	LOOSTPPP
a16 no  sauce(-	ONMWPPPP
a16 no  spice()	JPOWPPPP
a16 no  unknown3	MONWOPPP
a16 no  vegetable()	OOORPPPP
a16 noodle  #unit	PPOPPMUP
a16 noodle  #w0	PPOPOLVP
a16 noodle  chatter	^MJPKPPP
a16 noodle  detail	OOUPMPPP
a16 noodle  dish()	RLLPUPPP
a16 noodle  food3	ROTPKPPP
a16 noodle  sauce(-	PWLPMPPP
a16 noodle  soup()	PNUPMPPP
a16 noodle with egg()	PVLPOPPP
a16 noodle with vegetable()	OI\\PMPPP
a16 not  detail	TOLOSPPP
a16 not  measure	TPPPPPLP
a16 o  detail	NOLOXPPP
a16 oat  #exact	XPPPOTEP
a16 oat  cafe()	NKOPYPPP
a16 oat  grain()	PLNPVPPP
a16 oat  nut(-	PIYPOPPP
a16 oat  unknown3	KMUPSPPP
a16 oat and sugar()	PLPPTPPP
a16 oat with food3	OVLPPPPP
a16 oatmeal  detail	OUOPMPPP
a16 oatmeal  egg(-	PUNPMPPP
a16 oatmeal  unknown3	XNMPMPPP
a16 omelette  vegetable()	WSLPKPPP
a16 onigiri  #02	KOPPPOWP
a16 onigiri with vegetable()	PLUPPPPP
a16 onion  bread()	PMPPTPPP
a16 onion  egg()	PMPPSPPP
a16 onion  sauce(-	PKQPUPPP
a16 onion  unknown3	KTNPSPPP
a16 only  #w0	MPMPPSVN
a16 oolong  detail	OPTONPPP
a16 out  cured()	ONNUPPPP
a16 out  measure	WPOPPPKP
a16 out  vegetable()	MONVPPPP
a16 over  a	KPPPPVPP
a16 over  grain()	K[PMNPPP
a16 over  vegetable(-	PWJPPPPP
a16 pancake  fruit()	PUMPNPPP
a16 pancake with sugar()	OWLPNPPP
a16 papajohn  cheese()	PPVPJPPP
a16 papaya  #unit	PPPPPMUP
a16 parfait  yogurt()	POTPMPPP
a16 parmesan  sauce()	PPSPMPPP
a16 pasta with sauce(-	PJUPRPPP
a16 paste  vegetable()	PPVPKPPP
a16 pav with sauce()	PJWPPPPP
a16 pea  detail	MRSPMPPP
a16 pea  dish()	PNLPWPPP
a16 peach  drink(-	PJOPWPPP
a16 peanut  #unit	OPPPPQKU
a16 peanut comma detail	OPJPWPPP
a16 pepper  bread()	PLPPTPPP
a16 pepper comma detail	OPIPXPPP
a16 pepsi  detail	OONPUPPP
a16 pickled  vegetable()	PMLPWPPP
a16 pie  measure	PPOPLPVP
a16 pie comma unknown1	UPPPLPPP
a16 pie with vegetable()	PVJPPPPP
a16 pig with food2	MONPWPPP
a16 pilau  dish-)	PMOPTPPP
a16 pita with vegetable(-	PLTPPPPP
a16 pizza with cheese()	PMNPUPPP
a16 pizza with sauce(-	PULPOPPP
a16 pm  fruit()	LUPPPPPP
a16 pork  food1	RVOPIPPP
a16 pork  food2	MOHP^PPP
a16 pork  measure	OPNPVOOO
a16 pork  meat-)	PMLPXPPP
a16 pork  sauce()	PPMPSPPP
a16 pork  soup()	POLPUPPP
a16 pork and detail	LOUPPPPP
a16 pork and vegetable()	POPPRPPP
a16 pork comma detail	PPMPTPPP
a16 potato  bean(-	PKRPTPPP
a16 potato  detail	PTLPQPPP
a16 potato  dish()	PJOPWPPP
a16 potato  soup(-	PJPPWPPP
a16 potpy with a	VPPPPJPP
a16 pre  detail	MPOPTPPP
a16 prepared  a	LPPPPTPP
a16 protein  #exact	SPPPTMMO
a16 pudding  chatter	UOOPMPPP
a16 pudding comma detail	NPMPVPPP
a16 pumpkin  food2	VOLPPPPP
a16 pumpkin  unknown3	OURPJPPP
a16 puttu  dish(-	PYOPHPPP
a16 quinoa  detail	LOYPMPPP
a16 raita  #unit	PPPPPULP
a16 raita  chatter	WOPPJPPP
a16 ramen  measure	MPOPNOWP
a16 ramen with detail	LUOPPPPP
a16 ratatouille  vegetable()	PPTPLPPP
a16 ravioli with food2	OWJPPPPP
a16 raw  chatter	XPPPJPPP
a16 raw  fat()	PVMPMPPP
a16 raw  food3	OMOPVPPP
a16 ready  chatter	JPPPVPPP
a16 red  vegetable()	POMPTPPP
a16 reducedfat  sauce()	PMPPSPPP
a16 rhubarb  yogurt(-	PVOPJPPP
a16 rice  #02	PPPPPWJP
a16 rice  #w0	OOUPNMTN
a16 rice  bean()	PZOPHPPP
a16 rice  bean(-	PTMPOPPP
a16 rice  chatter	VOSPIPPP
a16 rice  dish(-	TIWPLPPP
a16 rice  energy	PPOPOPMV
a16 rice  fish()	PTOPNPPP
a16 rice  food3	QVMPLPPP
a16 rice  grain()	MSLPTPPP
a16 rice  grain-)	POJPUSPP
a16 rice  meat()	OPWPKPPP
a16 rice  milk()	PLMPXPPP
a16 rice  sauce()	PPTPLPPP
a16 rice  soup(-	PWMPLPPP
a16 rice  unknown2	WOOPLPPP
a16 rice  vegetable()	OURPJPPP
a16 rice and sauce()	PKUPPPPP
a16 rice comma #unit	NOOPOQLV
a16 rice comma chatter	SOKOUPPP
a16 rice comma cheese()	PMNPUPPP
a16 rice with grain(-	PKUPOPPP
a16 rice with soup(-	PWKPNPPP
a16 rice with unknown3	NVMPPPPP
a16 rice with vegetable()	ORMPRPPP
a16 rice with yogurt()	OQQPOPPP
a16 roasted  nut()	PMOPUPPP
a16 roasted comma detail	OPTPNPPP
a16 roll  cafe(-	PSPPNPPP
a16 roll  detail	XOMPMPPP
a16 roll  measure	NPWPNQKP
a16 roll  vegetable()	PLOPUPPP
a16 roll and #02	UPPPPKPP
a16 roll comma dish(-	PUMPMPPP
a16 roll comma unknown3	MNVPPPPP
a16 rolled with sweet()	NNVPOPOP
a16 rooibo  cafe()	PMOPUPPP
a16 root  alcohol()	PPMPTPPP
a16 root  vegetable()	PPMPSPPP
a16 rose  sugar()	PPKPVPPP
a16 roti  bread-)	PHOPZPPP
a16 roti  unknown3	UOOPNPPP
a16 roti with vegetable()	NWNPMPPP
a16 sage  fat()	ONLPVPPP
a16 salad  #01	SPPPPSKP
a16 salad  bread()	PTNPNPPP
a16 salad  bread(-	OJNPXPPP
a16 salad  cafe()	PSOPNPPP
a16 salad  chatter	TONPPPPP
a16 salad  food3	ONYPKPPP
a16 salad  meat-)	PUPPKPPP
a16 salad  unknown1	WPNPLPPP
a16 salad comma vegetable()	ONLPWPPP
a16 salad with cheese()	PLQPSPPP
a16 salad with cured()	POLPVPPP
a16 salad with fruit()	OIZPNPPP
a16 salad with vegetable()	SMOPQPPP
a16 salami  cheese()	PSRPLPPP
a16 salmon  chatter	WNOPKPPP
a16 salmon  dish-)	ONNPVPPP
a16 salmon  food3	ONNPVPPP
a16 salmon comma detail	JWOPPPPP
a16 sandwich  bread(-	PM[PIPPP
a16 sandwich  measure	NPOPSRMP
a16 sandwich  vegetable()	PVKPPPPP
a16 sandwich with bread()	OMYPLPPP
a16 sandwich with food3	KNYPNPPP
a16 sandwich with vegetable()	PMTPOPPP
a16 sardine with bread()	OOLPVPPP
a16 sauce with food2	PNMPUPPP
a16 sauteed  fish()	WOPPKPPP
a16 sauteed  vegetable()	PJOPWPPP
a16 scampi and dish-)	PMPPTPPP
a16 second  fruit()	SMPPPPPP
a16 set  a	NPPPXLOP
a16 shawarma  unknown3	IOPPYPPP
a16 shortbread  measure	NPOPVPOO
a16 shrimp comma chatter	UPKPPPPP
a16 siakap  #w2	OOPPUOOP
a16 since  detail	UOMPPPPP
a16 single  measure	MPPPPOTP
a16 skip  sauce(-	MMNZOPPP
a16 skipped  bread()	WLPNPPPP
a16 skipped  potato()	XMOLPPPP
a16 slice  food2	NPVPMPPP
a16 small  food3	OUMPPPPP
a16 small  measure	NNOPNQRV
a16 smoothy  unknown2	UPOPMPPP
a16 soba  detail	MPUPNPPP
a16 soft  bean()	PPOPQPPP
a16 soft  bread()	LUPPPPPP
a16 some  fruit()	MWNOOPOP
a16 some  potato(-	MTOPPPPP
a16 soreen  measure	NPPPWPKP
a16 soup  detail	UTIPOPPP
a16 soup  soup()	MSSPMPPP
a16 soup  vegetable()	OZHPOPPP
a16 soup comma detail	OPJPWPPP
a16 soup with detail	OKXPNOPP
a16 soup with grain()	PLUPOPPP
a16 soup with soup(-	PWIPPPPP
a16 sour  fruit()	WKOOPPPP
a16 soy and sugar()	PTLPPPPP
a16 spice  measure	QPMPUPOP
a16 spinach  bread()	POLPTPPP
a16 spinach  vegetable()	PJQPUPPP
a16 spritz with food3	TOOPOPPP
a16 stall  #04	VOOPOPMP
a16 starbuck  measure	NPPPLQVP
a16 steamed and detail	OPMPTPPP
a16 still  detail	VPLOOPPP
a16 stirfry  vegetable()	PLFP^PPP
a16 stirfry  vegetable-)	PPUPKPPP
a16 stole  #02	KPPPPUPP
a16 strawberry  detail	XPMPLPPP
a16 strawberry  sweet()	OLKPZPPP
a16 strawberry and fruit()	PIPPXPPP
a16 studded with fruit()	PLTPPPPP
a16 stuffing comma detail	OPLPUPPP
a16 subway  measure	PPPPVNLP
a16 such  a	VPPPPKPP
a16 sugar comma food2	MOMPWPPP
a16 sugarfree with sugar()	PULPOPPP
a16 super  grain()	VOPPNNOO
a16 super  vegetable()	POLPUPPP
a16 sushi  dish(-	NMNPWPPP
a16 sweet  detail	LTPPPPPP
a16 sweet  unknown3	NONPTPPP
a16 sweet  yogurt()	PMPPTPPP
a16 sweet and detail	NOKPXPPP
a16 sweetened with sugar()	PKOPWPPP
a16 table  #03	VPPPPLOP
a16 taco  #02	NPPPLNXP
a16 taco with bean()	POOPSPPP
a16 tea  #02	TPOPORLP
a16 tea  energy	PPVPOPKP
a16 tea  measure	QPNPOMVP
a16 tea with fruit()	PJWPOPPP
a16 tea with milk()	NXMPNPPP
a16 tea with sugar()	NPVPLPPP
a16 telur  food3	NMLPZPPP
a16 that  #w1	VPPPPNMP
a16 that  sweet(-	JVPPPPPP
a16 through  #exact	LPPPPTPP
a16 to  #exact	JPPPPSRQ
a16 to  asize	MPPPPTPP
a16 to  fruit()	VLOOPPPP
a16 toast  chatter	TROPLPPP
a16 toast  detail	MVNPOPPP
a16 toasted  detail	OPKOVPPP
a16 toasted with fat()	OYKPNPOP
a16 tofu  #unit	PPPPPRNP
a16 tofu  bean-)	PNLPVPPP
a16 tofu  chatter	MONPVPPP
a16 tofu  dish(-	PMOPTPPP
a16 tokyo  soup(-	PMMPVPPP
a16 tomato  detail	PKXPMPPP
a16 tomato  dish-)	PLIP[PPP
a16 tomato  grain()	PKOPUPPP
a16 tomato  soup()	PNKPWPPP
a16 took  #w1	MPPPPOUP
a16 topped with a	NPPPPRPP
a16 topped with food3	NMVPPPPP
a16 topped with vegetable()	OKWPPPPP
a16 tortilla  #exact	PPPPPWJP
a16 tuna  dish()	PKOPVPPP
a16 tuna  grain()	PNSPOPPP
a16 udon  measure	UPOPSOJP
a16 uh  a	LPPPPUPP
a16 uh  aunit	LPPPPTPP
a16 ultra  detail	OPLPUPPP
a16 up  aunit	KPPPPUPP
a16 vegetable  dish(-	PLNPWPPP
a16 vegetable  grain()	PMOPTPPP
a16 vegetable comma detail	NPMPVPPP
a16 vegetable comma sauce()	PMOPTPPP
a16 vegetable comma sauce(-	PINPYPPP
a16 waffle  nut(-	PUMPNPPP
a16 waffle with fruit()	NUMPPPPP
a16 wanted  dish()	SMPPPPPP
a16 warm  bread()	NWNPNPPP
a16 was  #w2	OOOPPUOP
a16 was  asize	NOPPPTPP
a16 was  bread()	TLPPPPPP
a16 was  dish(-	KVPPPPPP
a16 was  sweet(-	MSPPPPPP
a16 wasabi  vegetable()	PKPPUPPP
a16 washed and detail	NPTPOPPP
a16 water  food2	OOKPWPPP
a16 water  measure	PPVPRPIP
a16 water  snack()	PMPPSPPP
a16 water  unknown3	NLNPXPPP
a16 weighed  detail	IPWPPPPP
a16 well  #w0	NPPPPPTO
a16 white  #unit	OPPPOOTO
a16 white comma detail	PPUPLPPP
a16 wholemeal  bread()	PMOPSPPP
a16 whopper  food3	NNOPVPPP
a16 wild  grain()	OMOPVPPP
a16 without  detail	MPOUOPPP
a16 without  food2	KPOVPPPP
a16 wonton with soup()	NNUPOPPP
a16 workout  fruit()	NSPPPPPP
a16 wrap  fruit()	OUNPMPPP
a16 wrap  unknown3	TNOPOPPP
a16 wu  food2	OPNPSPPP
a16 xian  detail	PPKWNPPP
a16 yakult  #05	LOPPWPNP
a16 yogurt  #02	QPPPOUKP
a16 yogurt  detail	MPSPPPPP
a16 yogurt  energy	NPPPOPTO
a16 yogurt with cereal()	OVLPOPPP
a16 zero  detail	JOQVPPPP
a16 叉烧饭  #w0	PPUPPNNP
a16 排骨便当  grain()	PLUPOPPP
a16 烩  grain()	PLOPUPPP
a16 珍珠  detail	OPUPLPPP
a16 番茄炒蛋  meat()	PUOPMPPP
a16 萝卜糕加蛋  measure	PPPPNVLP
a16 要  grain()	MMOVPPPP
a16 食咗  measure	LPPPPUPP
a16 鲜奶茶  detail	PONTNPPP
a17 #01  chatter  #03	JTPPRPPP
a17 #01  chatter ^ ^	MNVPOPPP
a17 #01  food() ^ ^	SOROMPOP
a17 #01  food() and #02	PLTPPPPP
a17 #01  food2  food()	XIOPPPPP
a17 #01  food2  food(-	WJPPPPPP
a17 #01  food2 ^ ^	SRLPOPPP
a17 #01  food3  chatter	MTOPPPPP
a17 #01  unknown3  #exact	[FPPPPPP
a17 #01  unknown3  chatter	LUPPPPPP
a17 #01  unknown3  food(-	UOOOOPPP
a17 #01  unknown3 ^ ^	LVKPTPPP
a17 #02  chatter  chatter	F[OPPPPP
a17 #02  chatter  food()	QPOPPPPP
a17 #02  food()  #02	OLVPPPPP
a17 #02  food()  #exact	MVNPOPPP
a17 #02  food()  food(-	SPMPPPPP
a17 #02  food()  measure	MXKPPPPP
a17 #02  food() and aunit	OJWPPPPP
a17 #02  food() comma #unit	PTMPPPPP
a17 #02  food() with food()	OJXPPPPP
a17 #02  food2  food(-	LOOPVPPP
a17 #02  food3 ^ ^	RRLPPPPP
a17 #02  unknown2  food()	KVPPPPPP
a17 #02  unknown2 ^ ^	WNMPNPPP
a17 #02  unknown3  chatter	IXPPPPPP
a17 #02  unknown3  measure	SKOPSPPP
a17 #02  unknown3  unknown1	KVPPPPPP
a17 #02  unknown3 ^ ^	PPLPTPPP
a17 #02 with food(-  food-)	PULPPPPP
a17 #03  unknown3 ^ ^	YLMOOPOP
a17 #03 with food()  food()	PWKPOPPP
a17 #05  unknown3  #05	JWPPPPPP
a17 #05  unknown3  food(-	WJPPPPPP
a17 #exact  chatter  chatter	KOVPPPPP
a17 #exact  detail  food2	JVQPOPPP
a17 #exact  detail  food3	NSPPPPPP
a17 #exact  detail  measure	MTPPOPPP
a17 #exact  detail(-  food--	PUNOOPPP
a17 #exact  food()  food(-	XJOPPPPP
a17 #exact  food()  food2	LWNPPPPP
a17 #exact  food() and aunit	PUKPPPPP
a17 #exact  food() and food()	OXKPOPPP
a17 #exact  food() comma #exact	OVNPNPPP
a17 #exact  food() comma food()	OXKPOPPP
a17 #exact  food(-  chatter--	PMTPPPPP
a17 #exact  food(-  food--	PZIPOPPP
a17 #exact  food(- and food--	PTMPPPPP
a17 #exact  food1  food()	JYNPPPPP
a17 #exact  food2  chatter	KRUPOPPP
a17 #exact  food2  food2	NVOPOPPP
a17 #exact  food2 ^ ^	YKQOLPPP
a17 #exact  measure  chatter	KJPPP[PP
a17 #exact  measure  detail()	NMOPPXOP
a17 #exact  measure  food()	LOSPOSQO
a17 #exact  measure  food2	OLPPPVPP
a17 #exact  measure  food3	OIPPPYPP
a17 #exact comma detail  food()	OVLPOPPP
a17 #exact comma unknown3  #exact	MVOPOPPP
a17 #unit  chatter  chatter	TNOPPPPP
a17 #unit  chatter  food(-	WKOPPPPP
a17 #unit  food()  #unit	L]JPNPPP
a17 #unit  food()  chatter	SQLPPPPP
a17 #unit  food()  food2	OVKPPPPP
a17 #unit  food() ^ ^	MTTONPOP
a17 #unit  food() and a	PE[PPPPP
a17 #unit  food() and food()	PTLPPPPP
a17 #unit  food() comma food()	PKVPPPPP
a17 #unit  food(-  food-)	NPUONPPP
a17 #unit  food2  food()	JQVPOPPP
a17 #unit  food2  unknown2	TLPPPPPP
a17 #unit  measure  food()	PVPPPNMP
a17 #unit  unknown2  detail(-	WJPPPPPP
a17 #unit  unknown3  #unit	J[MPPPPP
a17 #unit  unknown3  food()	JVQROPPP
a17 #unit  unknown3  food(-	YIOPPPPP
a17 #unit comma food()  #unit	O[HPOPPP
a17 #unit with food() ^ ^	OWKPOPPP
a17 #w0  food()  food(-	SMNPRPPP
a17 #w0  unknown3 ^ ^	NQKPVPPP
a17 #w1  detail()  food()	RKRPPPPP
a17 #w1  food() with food()	OULPPPPP
a17 #w1  food(-  food-)	NRTPNPPP
a17 #w1 with food() ^ ^	OUNPOPPP
a17 #w1 with food() and food()	ONSPPPPP
a17 #w2  detail  food(-	XIPPPPPP
a17 #w2  food(-  food-)	NTRPMPPP
a17 #w2  unknown2  food()	LSPPRPPP
a17 #w2  unknown3  food()	LROPUPPP
a17 #w3  unknown3 ^ ^	WLOPOPPP
a17 ^  #0.02  food()	MKPPPYPP
a17 ^  #0/00  chatter	TRPPPKPP
a17 ^  #0/00  food()	NMPPPVPP
a17 ^  #01  detail(-	MOPPPUPP
a17 ^  #01  food()	SNPPPROP
a17 ^  #01  food2	MOPPPUPP
a17 ^  #01  food3	VOPPPLPP
a17 ^  #01  unknown3	JNPPPYPP
a17 ^  #01 stop food()	\\NPPPGOP
a17 ^  #01 stop food(-	TOPPPMPP
a17 ^  #02  detail	KNPPPWPP
a17 ^  #02  detail(-	LNPPPXPP
a17 ^  #02  food1	UOPPPMPP
a17 ^  #02  seller	HMPPP\\PP
a17 ^  #03  chatter	SSPPPKPP
a17 ^  #03  detail	LLPPPYPP
a17 ^  #03  detail(-	JJPPP]PP
a17 ^  #03  food()	LMPPPYPP
a17 ^  #03  food(-	LOPPPWPP
a17 ^  #03  seller	LNPPPWPP
a17 ^  #03  unknown1	QWPPPHPP
a17 ^  #03 colon #04	TNPPPOPP
a17 ^  #04  food()	LMPPPYPP
a17 ^  #04  food1	YLPPPMPP
a17 ^  #05  chatter	OPPPPQPQ
a17 ^  #05  food3	]IPPPLPO
a17 ^  #05  unknown1	XLPPPMPP
a17 ^  #exact  chatter	SPPPPMPP
a17 ^  #exact  detail(-	JOPPPXPP
a17 ^  #exact  food()	QNPPPTOP
a17 ^  #exact  food2	DOPPP]PP
a17 ^  #exact  food3	JPPPPWPP
a17 ^  #exact comma #exact	JOPPPXOP
a17 ^  #unit  #exact	MMPPPWPP
a17 ^  #unit  chatter(-	NLPPPVPP
a17 ^  #unit  seller	LLPPPZPP
a17 ^  #w0  chatter	TRPPPKPO
a17 ^  #w0  chatter(-	LNPPPVPP
a17 ^  #w0  food()	GQPPPZPO
a17 ^  #w0  food(-	LTPPPRPO
a17 ^  #w0  seller	KLPPPZPP
a17 ^  #w0  unknown1	UOPPPLPP
a17 ^  #w0  unknown3	LLPPPYPP
a17 ^  #w1  food()	EKPPPaPP
a17 ^  #w1  food2	LNPPPVPP
a17 ^  #w1  unknown1	MPPPPTPP
a17 ^  #w2  chatter	KLPPPYPP
a17 ^  #w2  detail()	MMPPPVPP
a17 ^  #w2  detail(-	NLPPPVPP
a17 ^  #w2  energy	MOPPPMPX
a17 ^  #w2  unknown1	PTPPPMPP
a17 ^  #w2  unknown3	NYPPPJPP
a17 ^  a  detail(-	DOPPP]PP
a17 ^  a  food()	?SPPP_PP
a17 ^  a  food(-	DOPPP^PP
a17 ^  a  seller	IPPPPXPP
a17 ^  a  unknown3	FPPPPZPP
a17 ^  asize  chatter	VOPPPKPP
a17 ^  asize  food()	MLPPPYPP
a17 ^  asize  food(-	LKPPPZPP
a17 ^  aunit  food()	NPPPPRPP
a17 ^  chatter  #03	^CPPPPPP
a17 ^  chatter  #05	WJPPPPPP
a17 ^  chatter  #exact	YGPPPPPP
a17 ^  chatter  a	WJPPPPPP
a17 ^  chatter  aunit	VKPPPPPP
a17 ^  chatter  chatter	[JOPOMPO
a17 ^  chatter  detail(-	NSPPPPPP
a17 ^  chatter  measure	LUPPPPPP
a17 ^  chatter  unknown1	\\EPPPPPP
a17 ^  chatter  unknown2	TMPPPOPP
a17 ^  chatter colon food()	ZHPPPOPP
a17 ^  chatter stop chatter	YHPPPOPP
a17 ^  chatter with food()	WIPPPPPP
a17 ^  chatter with unknown3	XIPPPOPP
a17 ^  chatter()  chatter	WLPPPNPP
a17 ^  chatter()  food(-	I_PPPJPP
a17 ^  chatter(-  food--	KXPPPNPP
a17 ^  detail  #04	TLPPPPPP
a17 ^  detail  a	UKPPPPPP
a17 ^  detail  aunit	ULPPPPPP
a17 ^  detail  chatter	ULPPPPPP
a17 ^  detail  detail(-	GYPPPPPP
a17 ^  detail  food()	NWNPONPP
a17 ^  detail  food(-	F\\OPOOPP
a17 ^  detail  food3	JWOPPPPP
a17 ^  detail  unknown1	XHPPPPPP
a17 ^  detail  unknown2	VJPPPPPP
a17 ^  detail(-  food-)	USNOOMPO
a17 ^  energy  food()	INPPPYPQ
a17 ^  food()  #01	IWPPPPPP
a17 ^  food()  #02	KVPPPPPP
a17 ^  food()  #03	FZPPPPPP
a17 ^  food()  #04	KUPPPPPP
a17 ^  food()  #exact	>cPPPPPP
a17 ^  food()  #unit	G\\OPOOPP
a17 ^  food()  #w0	JVPPPPPP
a17 ^  food()  #x2	IWPPPPPP
a17 ^  food()  chatter	XIPPPPPP
a17 ^  food()  food()	JXOPPPPP
a17 ^  food()  food(-	HYPPPPPP
a17 ^  food()  food1	YHPPPPPP
a17 ^  food()  measure()	HXPPPPPP
a17 ^  food()  seller	UKPPPPPP
a17 ^  food()  unknown1	TLPPPPPP
a17 ^  food()  unknown2	\\EPPPPPP
a17 ^  food()  unknown3	TMPPPPPP
a17 ^  food() ^ ^	JVPPPPPP
a17 ^  food() and #02	FZPPPPPP
a17 ^  food() and detail(-	IXPPPPPP
a17 ^  food() and food()	MUOPPOPP
a17 ^  food() and food(-	GYPPPPPP
a17 ^  food() colon #exact	JWPPPPPP
a17 ^  food() colon chatter	WIPPPPPP
a17 ^  food() colon food()	D]PPPPPP
a17 ^  food() colon food(-	RNPPPPPP
a17 ^  food() colon unknown3	VJPPPPPP
a17 ^  food() comma #exact	IWPPPPPP
a17 ^  food() comma chatter	HXPPPPPP
a17 ^  food() comma detail	JVPPPPPP
a17 ^  food() comma detail(-	GZPPPPPP
a17 ^  food() comma food()	BaNPPOPP
a17 ^  food() comma food(-	D]PPPPPP
a17 ^  food() comma unknown1	LTPPPPPP
a17 ^  food() line chatter	VJPPPPPP
a17 ^  food() stop #exact	JWPPPPPP
a17 ^  food() stop a	HXPPPPPP
a17 ^  food() stop chatter	FZPPPPPP
a17 ^  food() stop food()	FZPPPPPP
a17 ^  food() stop food(-	IXPPPPPP
a17 ^  food() with #02	GYPPPPPP
a17 ^  food() with #exact	B^PPPPPP
a17 ^  food() with #unit	C]PPPPPP
a17 ^  food() with a	GZPPPPPP
a17 ^  food() with aunit	FZPPPPPP
a17 ^  food() with detail	FZPPPPPP
a17 ^  food() with detail(-	IXPPPPPP
a17 ^  food() with food()	G[PPPPPP
a17 ^  food() with food(-	E\\PPPPPP
a17 ^  food(-  food--	OSOPPOPP
a17 ^  food1  chatter	]HPPPMPP
a17 ^  food1  food(-	IYPPPOPP
a17 ^  food2  #02	VJPPPPPP
a17 ^  food2  #exact	KUPPOPPP
a17 ^  food2  chatter	\\EPPPPPP
a17 ^  food2  detail(-	GZPPPPPP
a17 ^  food2  food()	MVOPOOPP
a17 ^  food2  food(-	HYPPPOPP
a17 ^  food2  unknown1	ULPPPPPP
a17 ^  food2  unknown2	RNPPPPPP
a17 ^  food2  unknown3	VJPPPPPP
a17 ^  food2 ^ ^	JVPPPPPP
a17 ^  food2 and food()	LVOPOOPP
a17 ^  food2 and food2	LUPPPPPP
a17 ^  food2 and unknown3	WJPPPPPP
a17 ^  food2 with chatter	VJPPPPPP
a17 ^  food2 with food()	HYPPPOPP
a17 ^  food3  #02	HXPPPPPP
a17 ^  food3  #exact	KVPPPPPP
a17 ^  food3  detail	IXPPPOPP
a17 ^  food3  detail(-	IYOPPOPP
a17 ^  food3  food(-	D\`OPOOPP
a17 ^  food3  food2	IXPPPPPP
a17 ^  food3  food3	TMPPPPPP
a17 ^  measure  #exact	KOPPPWPP
a17 ^  measure  chatter	RUPPPJPP
a17 ^  measure  chatter(-	MJPPPYPP
a17 ^  measure  detail	NKPPPXPP
a17 ^  measure  food1	STPPPIPP
a17 ^  measure  measure	KQPPPUPP
a17 ^  measure  measure()	ILPPP\\OO
a17 ^  measure  milk()	OJPPPXPP
a17 ^  measure  seller	IJPPP^PP
a17 ^  measure  seller(-	MKPPPYPP
a17 ^  seller  #unit	PRPPPNPP
a17 ^  seller  detail	G^PPOMPP
a17 ^  seller  detail(-	F_PPOMPO
a17 ^  seller  food()	I\`OOOKOO
a17 ^  seller  food(-	FcOOOKOO
a17 ^  seller  food3	G^PPPMPP
a17 ^  seller  milk(-	NSPPPPPP
a17 ^  seller  unknown1	IZPPPNPP
a17 ^  seller  unknown3	H]PPPMPP
a17 ^  seller(-  food--	KZPPPMPP
a17 ^  unknown1  chatter	^HPPOLPP
a17 ^  unknown1  food()	XMPPOMPP
a17 ^  unknown1  food2	G[PPPOPP
a17 ^  unknown2  #02	TLPPPPPP
a17 ^  unknown2  #04	\\EPPPPPP
a17 ^  unknown2  #05	WJPPPOPP
a17 ^  unknown2  chatter	aBPPPNPP
a17 ^  unknown2  food2	MSPPPPPP
a17 ^  unknown2  unknown1	XIPPPOPP
a17 ^  unknown2  unknown2	YHPPPOPP
a17 ^  unknown3  #02	YHPPPPPP
a17 ^  unknown3  #04	UKPPPPPP
a17 ^  unknown3  #05	]CPPPPPP
a17 ^  unknown3  #exact	JWPPPPPP
a17 ^  unknown3  #w0	IWPPPPPP
a17 ^  unknown3  chatter	VKPPPOPP
a17 ^  unknown3  energy	XIPPPPPP
a17 ^  unknown3  food(-	MUPPPOPP
a17 ^  unknown3  food3	HYPPPPPP
a17 ^  unknown3  unknown1	WJPPPPPP
a17 ^  unknown3 and food()	TLPPPPPP
a17 ^  unknown3 comma detail(-	HYPPPPPP
a17 ^  unknown3 comma food()	F[PPPPPP
a17 ^  unknown3 comma food(-	GZPPPPPP
a17 ^  unknown3 line food()	JXPPPOPP
a17 ^  unknown3 line food(-	JVPPPPPP
a17 ^  unknown3 stop food(-	FZPPPPPP
a17 ^  unknown3 with food(-	JVPPPPPP
a17 ^ stop a  food(-	KPPPPUPP
a17 a  chatter  food()	YHPPPPPP
a17 a  chatter  food(-	YFOPRPPP
a17 a  chatter  measure	]EOPPPPP
a17 a  chatter  measure()	VKPPPPPP
a17 a  chatter comma food()	JPWPPPPP
a17 a  chatter(-  food-)	RWKOPOOO
a17 a  detail  food()	LOWPOPPP
a17 a  detail  food(-	RJUPPPPP
a17 a  detail ^ ^	XOKPOPPP
a17 a  detail(-  food--	NVMPOPPP
a17 a  food()  food(-	[FOPPPPP
a17 a  food()  measure()	YGPPPPPP
a17 a  food() and a	QWIPPPPP
a17 a  food() and food(-	LTPPPPPP
a17 a  food() comma unknown1	ULOPPPPP
a17 a  food() with food()	K[KPPPPP
a17 a  food(-  food-)	PVNOOOOO
a17 a  food2  chatter	MXLPPPPP
a17 a  food2  food(-	XIPPPPPP
a17 a  food3  chatter	JSTPPPPP
a17 a  food3 ^ ^	J\\LPOPPP
a17 a  unknown2  food()	TNOPPPPP
a17 a  unknown2  food(-	ZGPPPPPP
a17 a  unknown2  food2	YGPPPPPP
a17 a  unknown2  measure	WKOPPPPP
a17 a  unknown2 ^ ^	I[NPOPPP
a17 a  unknown3  chatter	JWPPPPPP
a17 a  unknown3  food()	VJPPPPPP
a17 a  unknown3 ^ ^	KZMPOPPP
a17 asize  food(-  food-)	JYNPPPPP
a17 aunit  #w2  food()	PWPPPJPP
a17 aunit  detail  detail(-	SOOPPPPP
a17 aunit  detail  food()	OSPPOPPP
a17 aunit  detail(-  food--	PVLPOPPP
a17 aunit  food()  chatter	JZNPOPPP
a17 aunit  food() and a	PVKPPPPP
a17 aunit  food() comma chatter	NUNPPPPP
a17 aunit  food3  food()	YHOPPPPP
a17 aunit  food3  food3	IXOPPPPP
a17 aunit  unknown2  detail(-	UNOPOPPP
a17 aunit  unknown2  food(-	WMOOOOOO
a17 aunit  unknown3 ^ ^	I[MPOPPP
a17 aunit with food() and food()	OKVPPPPP
a17 chatter  #02  food2	NOOPPTOP
a17 chatter  #02  unknown3	YPOPTHNO
a17 chatter  #05  chatter	WOPPPOPK
a17 chatter  #05  unknown3	LPPPPPPU
a17 chatter  #exact  detail	UPPPPLPP
a17 chatter  #exact  detail(-	MPPPPZJP
a17 chatter  #exact  measure	IPPPPYOP
a17 chatter  #unit  food()	PNOOPXLO
a17 chatter  #unit  unknown3	KOPPPXOP
a17 chatter  #unit comma chatter	LPPPPPUP
a17 chatter  #w0 ^ ^	LONOONP[
a17 chatter  #w0 with food()	OPPPPOUO
a17 chatter  #w1  food()	OOPPPSOP
a17 chatter  #w1  food(-	KOPPTVNP
a17 chatter  #w1  unknown3	KOPPPVPP
a17 chatter  #w2  detail	JNPPPVSP
a17 chatter  #w2  unknown2	NMPPPXOO
a17 chatter  #w2 comma unknown1	TPPPPPMP
a17 chatter  #w3  chatter	XONNOMRO
a17 chatter  #w3  detail	NOPPPUPP
a17 chatter  a  unknown1	TPPPPMOP
a17 chatter  asize  chatter	WPOOPNNP
a17 chatter  aunit  chatter	RPPPPKTP
a17 chatter  aunit  food()	ROOPPSNO
a17 chatter  aunit  food(-	OOPPPSPP
a17 chatter  aunit  food3	LPPPPTPP
a17 chatter  aunit  unknown2	MPPPPTPP
a17 chatter  aunit ^ ^	JOOOOMSY
a17 chatter  chatter  food()	MMSOUPPP
a17 chatter  chatter  measure	SOOPPPPP
a17 chatter  chatter(-  food-)	RNROPPOP
a17 chatter  detail  chatter	UNPONPPP
a17 chatter  detail  food()	JRVOPPPP
a17 chatter  detail ^ ^	SOLOTPOP
a17 chatter  food()  #02	KSLPWPPP
a17 chatter  food()  #unit	LROPSPPP
a17 chatter  food()  detail	WMMPPPPP
a17 chatter  food()  food()	ESUOVPPP
a17 chatter  food()  food(-	JRSPRPPP
a17 chatter  food()  unknown1	UPLOPPPP
a17 chatter  food()  unknown2	XJOOPPPP
a17 chatter  food()  unknown3	UHQPSPPP
a17 chatter  food() and chatter	KVPPPPPP
a17 chatter  food() and food(-	KWMPQPPP
a17 chatter  food() colon food()	JVPPPPPP
a17 chatter  food() comma detail	SLPPRPPP
a17 chatter  food() comma detail(-	PNTOPPPP
a17 chatter  food() comma food()	JOVOSPPP
a17 chatter  food() comma food(-	MOVOPPPP
a17 chatter  food() stop a	WIPPPPPP
a17 chatter  food() stop aunit	WIPPPPPP
a17 chatter  food() stop food()	XHPPPPPP
a17 chatter  food() with detail(-	LVMORPPP
a17 chatter  food() with food()	E[ORPOPP
a17 chatter  food() with unknown1	ZFPPPPPP
a17 chatter  food() with unknown2	WKOPPPPP
a17 chatter  food(-  food--	MRPOQPPP
a17 chatter  food2  chatter	ZLLOQPOP
a17 chatter  food2  food()	IVQPRPPP
a17 chatter  food2  food(-	LOPPVPPP
a17 chatter  food2  food2	TOMORPPP
a17 chatter  food2 ^ ^	ULNQRPOO
a17 chatter  food2 with food()	MPSPQPPP
a17 chatter  food3  chatter	UONPOPPP
a17 chatter  food3 ^ ^	YNJORPOP
a17 chatter  measure  detail(-	LPPPPUPP
a17 chatter  measure  food(-	NOOPSUMP
a17 chatter  unknown2  food()	JOWPPPPP
a17 chatter  unknown3  food()	NUNOQPPP
a17 chatter  unknown3 ^ ^	UMQNOPOP
a17 chatter and food()  chatter	KWOPPPPP
a17 chatter colon #01  food()	MPPPPUPP
a17 chatter comma #02  food()	MOPPPVOP
a17 chatter comma #02  food(-	ONPPPVOP
a17 chatter comma #unit  food()	OOPPPVLP
a17 chatter comma #unit  food(-	OPPPPUMP
a17 chatter comma #w3  food()	NOOOOWNO
a17 chatter comma a  food()	FPPPP[PP
a17 chatter comma a  food(-	VPPPPKPP
a17 chatter comma a  food2	LPPPPUPP
a17 chatter comma detail  food()	NRRPOPPP
a17 chatter comma food()  food()	IRVPPPPP
a17 chatter with a  food()	VPPPOLPP
a17 chatter with a  food2	UPPPPLPP
a17 chatter with food()  chatter	YKNOPPPP
a17 chatter with food()  food2	OLWPOPPP
a17 chatter with food() and detail	OJWPPPPP
a17 chatter with food2 ^ ^	QNVPMPPP
a17 chatter with measure(-  food-)	ONVOOOPP
a17 chatter()  food(-  food-)	PMLUSPPP
a17 chatter(-  food--  food-)	ONLPYOOO
a17 chatter--  food-)  #unit	POTPMPPP
a17 detail  #w0  food()	MOUPPPOP
a17 detail  a  food()	NOPOOWNO
a17 detail  a with food()	NOPPQLWP
a17 detail  aunit  food()	KOPPPYNO
a17 detail  detail  chatter	SOJSRPPP
a17 detail  detail  detail	PSJPSPPP
a17 detail  detail  detail(-	NONPUPPP
a17 detail  detail  food()	JPPOXPOP
a17 detail  detail  food(-	NTMNSPPP
a17 detail  detail  measure	OO\\KKPPP
a17 detail  detail()  food()	KUOPROPP
a17 detail  detail(-  food-)	NQJOZPOP
a17 detail  detail(-  food--	PJOPXPPP
a17 detail  food()  #01	PJUPQPPP
a17 detail  food()  food()	NRKPVPPP
a17 detail  food()  food(-	NMKPZPPP
a17 detail  food() ^ ^	OROMUOOO
a17 detail  food() and a	NVKOQPPP
a17 detail  food() and aunit	MVNPPPPP
a17 detail  food() and chatter	PPMPSPPP
a17 detail  food() and food()	NPNPTPPP
a17 detail  food() and food(-	PPLPTPPP
a17 detail  food() comma food()	NOHP[PPP
a17 detail  food() stop chatter	WIPPPPPP
a17 detail  food() with food()	JPXOPPPP
a17 detail  food(-  food-)	ORLOXOOO
a17 detail  food1  food()	LOOPVPPP
a17 detail  food2  food()	KPOPWPPP
a17 detail  food3  food()	MLRPWPPP
a17 detail  measure  measure	OPNPMOYN
a17 detail  unknown1  detail	XPOPJPPP
a17 detail  unknown3  food()	KQTPPPPP
a17 detail colon food(-  food-)	TLKPVPPP
a17 detail comma #exact ^ ^	OPOPOO^G
a17 detail comma chatter  a	TPLPPPPP
a17 detail comma chatter  detail	JONPZPPP
a17 detail comma detail  food()	TSIPQPPP
a17 detail comma detail comma detail	PPNOSPPP
a17 detail comma detail(-  food-)	PLNPWPPP
a17 detail comma food()  #exact	PXHPPPPP
a17 detail stop #exact  food()	PPPPPVKP
a17 detail with food()  food()	OMUPPPPP
a17 detail with food() and detail(-	ONTPPPPP
a17 detail with food(-  food-)	OLPPVPPP
a17 detail with food2  food()	LNQPVPPP
a17 detail()  detail  food()	KVNPQPPP
a17 detail()  detail(-  food-)	OQKPVPPP
a17 detail()  detail(-  food--	PSMPPPPP
a17 detail()  energy ^ ^	PPPPPPKV
a17 detail()  food() comma food()	PPMPSPPP
a17 detail()  food(-  food-)	NSLPTPPP
a17 detail()  measure  food()	POPPOTPP
a17 detail()  unknown3 ^ ^	NONPTPPP
a17 detail() comma detail ^ ^	OPLPVPPP
a17 detail(-  food-)  #exact	PVOPLPPP
a17 detail(-  food-)  food()	OLKPZPPP
a17 detail(-  food-) ^ ^	LRKO[OOO
a17 detail(-  food--  food-)	RMLOXOOO
a17 detail--  food-) ^ ^	OMNPXPPP
a17 food()  #0/00  food()	OPOPMXMO
a17 food()  #01  chatter	SPPPOQMP
a17 food()  #01 ^ ^	LNOOKN^O
a17 food()  #02  #03	LPPPOPVP
a17 food()  #02  detail(-	OPPPOVLP
a17 food()  #02  food()	MOPPOUQP
a17 food()  #02  food(-	NOPPNPUP
a17 food()  #02  unknown2	NPPPONVP
a17 food()  #02  unknown3	WPPPOQJP
a17 food()  #02 stop food()	UPPPOONP
a17 food()  #03  #03	LPPPPPUP
a17 food()  #03  food1	VPPPPPKP
a17 food()  #04  unknown3	MPOPNPWP
a17 food()  #05  chatter	VPOPMPOP
a17 food()  #05  food()	KOPPMPYP
a17 food()  #exact  chatter	RPPPONMT
a17 food()  #exact  unknown3	SPPPOIVP
a17 food()  #unit  food2	OPOPOWMO
a17 food()  #w0  chatter	NOOPOOWO
a17 food()  #w0  food(-	OOOPONVP
a17 food()  #w1  chatter	TPPPPPMP
a17 food()  #w2  food()	OUPPMPNP
a17 food()  a  detail(-	MPPPMWPP
a17 food()  a  food1	UPPPPLPP
a17 food()  a  unknown2	YPPPLMOP
a17 food()  aunit ^ ^	OPOPOOVO
a17 food()  chatter  #02	XOOPJPPP
a17 food()  chatter  #w0	PVOPKPPP
a17 food()  chatter  food2	UPPPLPPP
a17 food()  chatter  unknown1	VONPMPPP
a17 food()  chatter  unknown2	SOUPIPPP
a17 food()  chatter with #exact	UPOPMPPP
a17 food()  chatter with food()	VONPNPPP
a17 food()  chatter with food3	LPUPOPPP
a17 food()  detail  #exact	PMSPQPPP
a17 food()  detail  chatter	WNPONPPP
a17 food()  detail  food()	IZNOPPPP
a17 food()  detail  food(-	KQNPXPPP
a17 food()  detail  measure	PNOTOPPP
a17 food()  detail  unknown1	TONPOPPP
a17 food()  detail ^ ^	RNTRLPOP
a17 food()  detail comma a	NPTPNPPP
a17 food()  detail with detail	VPMPMPPP
a17 food()  detail with detail(-	WOMPMPPP
a17 food()  detail with food()	_NEOOPPP
a17 food()  detail with food(-	VOMPOPPP
a17 food()  detail with unknown3	UPMPNPPP
a17 food()  detail()  food()	NTTPLPOP
a17 food()  food()  #exact	OHSPVPPP
a17 food()  food()  #unit	OTQPLPPP
a17 food()  food()  chatter	MIUOVPPP
a17 food()  food()  chatter(-	NTNPQPPP
a17 food()  food()  food()	MUSOMPOP
a17 food()  food()  food(-	NUPPOPPP
a17 food()  food()  food1	PMOPTPPP
a17 food()  food()  unknown3	UKTPMPPP
a17 food()  food() ^ ^	MVRONPOP
a17 food()  food() and food()	QMUPNPPP
a17 food()  food() colon food()	OJPPWPPP
a17 food()  food() comma #unit	PORPOPPP
a17 food()  food() comma chatter	PNXPKPPP
a17 food()  food() comma food(-	POIPWPPP
a17 food()  food() comma measure	VOPPKPPP
a17 food()  food() line chatter	PSPPMPPP
a17 food()  food() line food()	PSPPNPPP
a17 food()  food() with #w0	PKNPWPPP
a17 food()  food() with food()	ULOPPPPP
a17 food()  food(-  chatter--	PNOPTPPP
a17 food()  food(-  detail--	PJPPVPPP
a17 food()  food(-  food-)	OTSOMPOO
a17 food()  food1  #03	UPPPLPPP
a17 food()  food1  chatter	TOTPKOPP
a17 food()  food2  #exact	NMPPVPPP
a17 food()  food2  #unit	NONPUPPP
a17 food()  food2  detail	VSNPJPPP
a17 food()  food2  food()	JUTOOPOP
a17 food()  food2  unknown3	VPMPMPPP
a17 food()  food2 ^ ^	OLOOYPOO
a17 food()  food2 with a	OPMPTPPP
a17 food()  food2 with food()	YOMPLPPP
a17 food()  food3  #unit	MKNP[PPP
a17 food()  food3  detail(-	PNUPMPPP
a17 food()  food3  food()	NSQPOPPP
a17 food()  food3 ^ ^	PROOQPOP
a17 food()  food3 comma food()	POIPYPPP
a17 food()  food3 with food()	ONMPWPPP
a17 food()  measure  #03	OPPPUPLP
a17 food()  measure  #unit	OPPPPUMP
a17 food()  measure  #w1	YPNPLOOP
a17 food()  measure  food()	MPQPOVOO
a17 food()  measure  food(-	PPOPRUKP
a17 food()  measure  measure()	OOOPLLTV
a17 food()  measure  unknown3	OTTPTOGP
a17 food()  measure(-  food-)	OWQPJPOP
a17 food()  unknown1  #01	MPPPTPPP
a17 food()  unknown1  chatter	YOOPJPOP
a17 food()  unknown1  food()	ZOQPGPPP
a17 food()  unknown1  unknown3	YOOPIPPP
a17 food()  unknown2  chatter	]OLPJPOP
a17 food()  unknown2  detail	PPOPQPPP
a17 food()  unknown2  unknown2	VPOPLPPP
a17 food()  unknown2 with #unit	VPPPKPPP
a17 food()  unknown2 with food()	YNNPMPOP
a17 food()  unknown3  #exact	NNMPXPPP
a17 food()  unknown3  #unit	UMNPRPPP
a17 food()  unknown3  #w0	XNNPLPPP
a17 food()  unknown3  chatter	ZNLONOOO
a17 food()  unknown3  detail	KOQPWPPP
a17 food()  unknown3  food()	LUSSLOOO
a17 food()  unknown3  food(-	JXPOPPPP
a17 food()  unknown3  measure	NVSOJPPP
a17 food()  unknown3 with unknown3	KNNPYPPP
a17 food() and #w1  food()	OOOPOUOP
a17 food() and a  food(-	MPPPNVPP
a17 food() and chatter  #w0	LVPPOPPP
a17 food() and detail  aunit	UMOPOPPP
a17 food() and detail  unknown3	OVLPOPPP
a17 food() and detail ^ ^	TONPPPPP
a17 food() and detail with food()	WOJPOPPP
a17 food() and food()  chatter	TSPPKOOO
a17 food() and food()  detail(-	PHPPYPPP
a17 food() and food()  energy	NVSPIPPP
a17 food() and food()  food()	ONMPXOPP
a17 food() and food()  food2	OIRPUPPP
a17 food() and food()  food3	PKPPVPPP
a17 food() and food()  measure	RLPPRPPP
a17 food() and food() and a	PSQPMPPP
a17 food() and food() comma detail	PIOPXPPP
a17 food() and food() with food(-	PLRPSPPP
a17 food() and food3  unknown3	PNLPWPPP
a17 food() and unknown2  food()	UNPPNPPP
a17 food() and unknown2 ^ ^	YLNPOPOP
a17 food() and unknown3  chatter	ZLPPMOPP
a17 food() colon #01  food()	OPPPNYKP
a17 food() colon #02  food()	OPOPOYKP
a17 food() colon #exact  detail	PPPPOMUP
a17 food() colon #exact  food()	PPPPOWKP
a17 food() colon #exact ^ ^	OPOPOMQU
a17 food() colon food()  food()	NOYPJPPP
a17 food() colon food() comma food()	NQVPKPPP
a17 food() colon food(-  food-)	OMVPNPPP
a17 food() colon unknown3 ^ ^	NOSPPPPP
a17 food() comma #02  food()	SOOPOSNO
a17 food() comma #exact  chatter	NPPPPLSS
a17 food() comma #exact  food()	OPOPPXKO
a17 food() comma #unit  food()	NOLOO^LO
a17 food() comma a  food()	GPOPO\\OP
a17 food() comma chatter  food2	VPMPMPPP
a17 food() comma chatter ^ ^	ROLPSPPP
a17 food() comma chatter comma detail	LPPPTPPP
a17 food() comma detail  a	KVOPPPPP
a17 food() comma detail  detail	TPIPTPPP
a17 food() comma detail  food()	ROTOLPPP
a17 food() comma detail  food(-	UNMPOPPP
a17 food() comma detail colon detail	PPVPJPPP
a17 food() comma detail comma #unit	OOTPOPPP
a17 food() comma detail comma chatter	SPTPIPPP
a17 food() comma detail comma detail	OPXPJPPP
a17 food() comma food()  #exact	PZIPNPPP
a17 food() comma food()  chatter	SNRPOPPP
a17 food() comma food()  unknown2	YMLPNPPP
a17 food() comma food() colon food()	POMPUPPP
a17 food() comma food() comma chatter	OOYPJPPP
a17 food() comma food() comma food(-	PVMPOPPP
a17 food() comma food() with food()	OJOPXPPP
a17 food() comma food() with measure	PWIPPPPP
a17 food() comma food(- and food--	OWMPMPPP
a17 food() comma food3  food()	\\NNPJPPP
a17 food() comma measure  food()	MNOON]MN
a17 food() comma measure  food(-	NOMOOZON
a17 food() comma measure comma detail	NPWPMOOP
a17 food() comma unknown2  chatter	WOMPOPPP
a17 food() comma unknown2  detail	KPVPOPPP
a17 food() line measure  food()	NOOPOVOP
a17 food() stop #01  food()	PPPPPJPV
a17 food() stop #w0  food()	OOOPPWMO
a17 food() stop food() ^ ^	OZMPKPPP
a17 food() stop food(-  food-)	PXLPNPPP
a17 food() with #02  food()	KPOPOZOP
a17 food() with #exact  food()	PPPPPTMP
a17 food() with #w0  food()	ONNPPVOP
a17 food() with a  food(-	JOPPRVPP
a17 food() with a  food3	MPPPMVPP
a17 food() with aunit  food()	HOPPO[OP
a17 food() with aunit  food(-	KPPPPUPP
a17 food() with chatter ^ ^	\\NJPNPPP
a17 food() with chatter comma chatter	NOUPNPPP
a17 food() with detail(-  food--	PYIPOPPP
a17 food() with food()  chatter	TUMOLOOO
a17 food() with food()  detail	OVNPMPPP
a17 food() with food()  food()	QJVPPPPP
a17 food() with food()  food(-	PKVPOPPP
a17 food() with food()  food2	WMPPNPPP
a17 food() with food()  measure	PUPPLPPP
a17 food() with food()  unknown2	XMLPOPPP
a17 food() with food() and a	OSQPNPPP
a17 food() with food() and detail(-	PULPQPPP
a17 food() with food() and food()	PSTPKPPP
a17 food() with food() and food(-	OTPPMPPP
a17 food() with food() and food2	XMKPPPPP
a17 food() with food() and food3	XHQPOPPP
a17 food() with food() and unknown3	RHVPOPPP
a17 food() with food() comma #unit	TMTPKPPP
a17 food() with food() comma detail	OJOPYPPP
a17 food() with food() comma food()	ONVPNPPP
a17 food() with food() with food()	OMNPVPPP
a17 food() with food(-  food--	VOLPNPPP
a17 food() with food2 comma food()	ONVPNPPP
a17 food() with food3  chatter	VNNPOPPP
a17 food() with food3 and a	PTMPPPPP
a17 food() with unknown2  food()	KK\\PNPPP
a17 food() with unknown2 ^ ^	[MMOMPOO
a17 food() with unknown3  food()	LUQOOPPP
a17 food() with unknown3 ^ ^	VSKONPOP
a17 food() with unknown3 and food(-	OUMPPPPP
a17 food(-  detail--  food-)	OOMOXOOO
a17 food(-  food-)  #exact	ULLPSPPP
a17 food(-  food-)  #unit	PITPTPPP
a17 food(-  food-)  #w0	QONPSPPP
a17 food(-  food-)  chatter	PLOOZOOO
a17 food(-  food-)  detail(-	PURPHPPP
a17 food(-  food-)  food()	OVOPLPPP
a17 food(-  food-)  food(-	PRQPMPPP
a17 food(-  food-)  food2	RKMPWPPP
a17 food(-  food-)  food3	PPMPTPPP
a17 food(-  food-)  measure	OKMPZPPP
a17 food(-  food-)  unknown1	PKKP[PPP
a17 food(-  food-) and detail	PLOPUPPP
a17 food(-  food-) and food()	PVNPMPPP
a17 food(-  food-) and food(-	OJOPYPPP
a17 food(-  food-) comma food()	POLPVPPP
a17 food(-  food-) with detail	PLNPVPPP
a17 food(-  food-) with food(-	PMNPUPPP
a17 food(-  food--  food--	PLNPVPPP
a17 food(- and food-) with aunit	PWPPIPPP
a17 food(- with food-)  #exact	PMPPTPPP
a17 food(- with food-) ^ ^	OLXOQONO
a17 food-)  #01  detail(-	OPPPOXIP
a17 food-)  #01  food(-	OPPPOUNP
a17 food-)  #01  food2	PPPPPORP
a17 food-)  #01 ^ ^	NOOPNOWP
a17 food-)  #01size  food()	PPPPOUMP
a17 food-)  #02  detail(-	OPPPOYIP
a17 food-)  #02  food()	MPOPOSRP
a17 food-)  #02 ^ ^	OOOPMOXO
a17 food-)  #02 with food()	PPPPONSP
a17 food-)  #03  chatter	XPPPOPJP
a17 food-)  #05  unknown3	XPNPNONO
a17 food-)  #exact  chatter	OPPPOMUQ
a17 food-)  #exact  chatter(-	OPPPTRLP
a17 food-)  #exact  unknown3	NPPPOSRO
a17 food-)  #exact comma food(-	OPPPONUO
a17 food-)  #unit  chatter	NPMPOL]O
a17 food-)  #w1 ^ ^	NPPPNPVP
a17 food-)  chatter  #03	UPOPMPPP
a17 food-)  chatter  #04	XOOPKPPP
a17 food-)  chatter  #w0	WOOPLPPP
a17 food-)  chatter  chatter	VTMOLPOO
a17 food-)  chatter  detail	^NKPKPPP
a17 food-)  chatter  food()	IXWPHPPP
a17 food-)  chatter  food3	PSSPKPPP
a17 food-)  chatter  seller	TOOPMPPP
a17 food-)  chatter  unknown1	TPPPMPPP
a17 food-)  chatter  unknown3	XNOPLPPP
a17 food-)  chatter ^ ^	UMLPRPPP
a17 food-)  chatter with food(-	YONPKPPP
a17 food-)  chatter(-  food-)	SQTOKPOO
a17 food-)  detail  #exact	KMYPOPPP
a17 food-)  detail  #unit	WNMPMPPP
a17 food-)  detail  #w1	WOMPNPPP
a17 food-)  detail  chatter	UNSOKPPP
a17 food-)  detail  detail	MOUPPPPP
a17 food-)  detail  food()	M[NOLPPP
a17 food-)  detail with #exact	XPMPLPPP
a17 food-)  detail with food()	WMOPMPPP
a17 food-)  food()  #01	O]KPIPPP
a17 food-)  food()  detail(-	OVOPLPPP
a17 food-)  food()  food()	MUSPLPPP
a17 food-)  food()  food(-	NYPPKPPP
a17 food-)  food()  food2	OOWPKPPP
a17 food-)  food()  food3	OZPPGPPP
a17 food-)  food()  unknown1	QMVPMPPP
a17 food-)  food()  unknown3	OWOPKPPP
a17 food-)  food() ^ ^	LVSOMPOP
a17 food-)  food() and #unit	PPIPWPPP
a17 food-)  food() and detail(-	PMTPOPPP
a17 food-)  food() colon food()	PNNPUPPP
a17 food-)  food() comma food()	PLVPNPPP
a17 food-)  food() comma unknown1	OPWPJPPP
a17 food-)  food() with detail	ONMPWPPP
a17 food-)  food() with detail(-	PKRPSPPP
a17 food-)  food() with food()	TIMPVPPP
a17 food-)  food() with food2	UKOPRPPP
a17 food-)  food() with measure	VNQPKPPP
a17 food-)  food(-  food-)	QVROJPOP
a17 food-)  food(- and food-)	POPPSPPP
a17 food-)  food1  chatter	XOOPIPPP
a17 food-)  food1  food()	MVSPLPPP
a17 food-)  food2  chatter	UNLPRPPP
a17 food-)  food2  detail	TPOPNPPP
a17 food-)  food2  unknown1	UOPPLPPP
a17 food-)  food2 ^ ^	LOXPMPPP
a17 food-)  food2 with food()	ROLPUPOP
a17 food-)  food3  chatter	VMSPKPPP
a17 food-)  food3  detail	URLPMPPP
a17 food-)  food3  food()	PYNPJPPP
a17 food-)  food3  food3	SKVPLPPP
a17 food-)  food3  unknown3	YOLPLPPP
a17 food-)  macro ^ ^	VPPPLPOP
a17 food-)  measure  #01	PPPPNMUP
a17 food-)  measure  #unit	PUOPLOQP
a17 food-)  measure  detail	PPKPPMYP
a17 food-)  measure  food()	QSNPNWIP
a17 food-)  measure  measure	OPOPKRWO
a17 food-)  measure  unknown3	VPPPLNQP
a17 food-)  measure() ^ ^	ONOPWPNP
a17 food-)  measure(-  food-)	OVMPPPOP
a17 food-)  unknown1  chatter	VPOPLPPP
a17 food-)  unknown1  detail	KPPPUPPP
a17 food-)  unknown1  food()	XOUOFOOP
a17 food-)  unknown2  food()	MWPPMPPP
a17 food-)  unknown2  food2	VOPPKPPP
a17 food-)  unknown2 ^ ^	XOOPJPPP
a17 food-)  unknown2 with food()	WONPMPPP
a17 food-)  unknown3  #04	SPNPOPPP
a17 food-)  unknown3  food()	PWPOJPPP
a17 food-)  unknown3  food(-	QNUPLPPP
a17 food-)  unknown3  food2	[MLPMPPP
a17 food-)  unknown3  unknown3	YMOPKPPP
a17 food-) and a  chatter	TPPPOHUP
a17 food-) and a  detail(-	NPPPOTPP
a17 food-) and a  food(-	IPPPNZOP
a17 food-) and aunit  food()	POPPOTOP
a17 food-) and chatter  #w0	YLOPNPPP
a17 food-) and chatter  chatter	\`MNOJNOO
a17 food-) and chatter(-  food-)	PKQPVPPP
a17 food-) and detail  a	WJPPOPPP
a17 food-) and detail  food(-	OYOPJPPP
a17 food-) and detail(-  food-)	OZMOMOOO
a17 food-) and food()  chatter	RTRPIPPP
a17 food-) and food()  food(-	PLOPUPPP
a17 food-) colon #01  food()	OPNPOYLP
a17 food-) colon #exact  detail	PPPPPMTP
a17 food-) colon #exact  food()	PPPPP\\FP
a17 food-) colon #unit  food()	OPOPOWMO
a17 food-) colon #unit ^ ^	NPPPOLYM
a17 food-) colon detail stop #exact	MNTOSPPP
a17 food-) colon food() comma food()	NQVOLPPP
a17 food-) comma #02  food()	PPOPOXKP
a17 food-) comma #exact  food()	PPPPPYIP
a17 food-) comma #exact  food(-	PPPPPYIP
a17 food-) comma #exact  unknown3	PPPPPVKP
a17 food-) comma #exact ^ ^	OPOPON]I
a17 food-) comma #unit  food()	OOOPO[JO
a17 food-) comma #w0  food()	TOMPOTNO
a17 food-) comma #w0 ^ ^	OPOPNPXL
a17 food-) comma a  chatter	LPPPPMWP
a17 food-) comma a  unknown2	KPPPPQUP
a17 food-) comma chatter  chatter	UOOPNPPP
a17 food-) comma chatter  detail	NOUPOPPP
a17 food-) comma chatter  food()	XPPPJPPP
a17 food-) comma chatter  measure	SPMPPPPP
a17 food-) comma chatter with food2	LPOPUPPP
a17 food-) comma chatter(-  chatter--	OZMOMOOO
a17 food-) comma detail  #w1	UPNPNPPP
a17 food-) comma detail  chatter	NPZPIPPP
a17 food-) comma detail  detail	PPTPLPPP
a17 food-) comma detail colon detail	NOGP\\PPP
a17 food-) comma detail colon food2	OPKPVPPP
a17 food-) comma detail with food()	NONPUPPP
a17 food-) comma detail() comma detail	NONPVPPP
a17 food-) comma detail(-  food-)	OWQOMOOO
a17 food-) comma detail(-  food--	P]HPMPPP
a17 food-) comma food()  #exact	O_HPJPPP
a17 food-) comma food()  detail	NHXPRPPP
a17 food-) comma food()  detail(-	PLUPOPPP
a17 food-) comma food()  food()	OJWPQPPP
a17 food-) comma food()  unknown2	OKWPNPPP
a17 food-) comma food() and food()	ORSPNPPP
a17 food-) comma food() comma #exact	OWMPNPPP
a17 food-) comma food() comma chatter(-	PTNPOPPP
a17 food-) comma food() comma detail(-	PXKPMPPP
a17 food-) comma food() comma food(-	PVMPMPPP
a17 food-) comma food() comma unknown3	PWKPNPPP
a17 food-) comma food() with food3	PLXPMPPP
a17 food-) comma food(-  detail--	PWLPNPPP
a17 food-) comma food(-  food--	PQRPNPPP
a17 food-) comma food(- and food--	PXKPNPPP
a17 food-) comma measure  food()	WONPOQNO
a17 food-) comma measure  measure	OPOPOOQT
a17 food-) comma unknown2 with food()	XOKPOPPP
a17 food-) comma unknown3 ^ ^	K[MOOPOP
a17 food-) comma unknown3 comma detail(-	NWMPOPPP
a17 food-) comma unknown3 comma food(-	NYLPOPPP
a17 food-) line food() line #exact	OXKPNPPP
a17 food-) line food() line food(-	PWJPPPPP
a17 food-) stop a  food()	KPPPPVPP
a17 food-) stop detail(-  food--	PXKPNPPP
a17 food-) stop food()  #exact	PVLPNPPP
a17 food-) stop food() ^ ^	OWMPMPPP
a17 food-) stop food() and food()	PLWPOPPP
a17 food-) stop food() stop detail(-	OVMPNPPP
a17 food-) stop food() stop food(-	PXLPNPPP
a17 food-) with #unit  food()	NPNPPWNP
a17 food-) with a  detail	NPPPNUPP
a17 food-) with chatter(-  food-)	RUMOOOPP
a17 food-) with detail  detail(-	OSOPOPPP
a17 food-) with detail  unknown2	XPLPNPPP
a17 food-) with food()  detail	ONSPQPPP
a17 food-) with food()  food1	PNTPOPPP
a17 food-) with food()  measure	PNSPOPPP
a17 food-) with food() and #02	SUJPOPPP
a17 food-) with food() and aunit	PULPOPPP
a17 food-) with food() comma #exact	PNJPXPPP
a17 food-) with food() comma detail	PLQPTPPP
a17 food-) with food() with a	OYMPKPPP
a17 food-) with food() with chatter	PLUPPPPP
a17 food-) with food() with food()	NNXPLPPP
a17 food-) with food() with food(-	PXLPLPPP
a17 food-) with food() with measure	PVOPLPPP
a17 food-) with food2 ^ ^	WJPPOPPP
a17 food-) with food2 and food()	OPUPMPPP
a17 food-) with food3 and food()	NMVPOPPP
a17 food-) with food3 and food(-	PMTPOPPP
a17 food-) with food3 comma food(-	OOUPOPPP
a17 food-) with unknown2 ^ ^	YMNPNPOP
a17 food-) with unknown3  chatter	XMLPPPPP
a17 food-) with unknown3  food()	NKXPPPPP
a17 food-) with unknown3 comma chatter	ZMKPOPPP
a17 food--  food-)  #exact	OLGP_POP
a17 food--  food-)  #unit	PJKP\\PPP
a17 food--  food-)  chatter	UKQOSPOP
a17 food--  food-) ^ ^	NPPOUPOP
a17 food-- with food-)  #exact	OJLO]OPO
a17 food-- with food-) and food()	PVOPLPPP
a17 food-- with food-) comma detail(-	POMPTPPP
a17 food-- with food-) comma food(-	PMLPYPPP
a17 food1  #05 ^ ^	TOPPPPON
a17 food1  detail  food()	UKMPTPPP
a17 food1  food2  food()	KOOPWPPP
a17 food1  unknown2 ^ ^	RPOPOPPP
a17 food2  chatter  chatter	ZONPJPPP
a17 food2  detail  food()	OKVPQPPP
a17 food2  detail() ^ ^	PMPPTPPP
a17 food2  food()  food(-	NSSPLPPP
a17 food2  food()  food2	OJNPYPPP
a17 food2  food()  unknown1	WINPSPPP
a17 food2  food() ^ ^	ONROSPPP
a17 food2  food() comma food()	OPLPUPPP
a17 food2  unknown2 ^ ^	OONPUPPP
a17 food2 and food()  food()	PMPPSPPP
a17 food2 colon food3 ^ ^	OOUPMPPP
a17 food2 comma #unit ^ ^	OPPPPOWL
a17 food2 comma detail comma detail	PPVPKPPP
a17 food2 comma food() ^ ^	OLOPVPPP
a17 food3  #02  unknown3	KPUPNTNP
a17 food3  #04 ^ ^	LPUPPPOP
a17 food3  chatter  chatter	XOOPJPPP
a17 food3  food()  chatter	QLRPQPPP
a17 food3  food()  food(-	OINPYPPP
a17 food3  food() comma food()	PPOPQPPP
a17 food3  food() stop a	XHPPPPPP
a17 food3  food() with food()	UJMPTPPP
a17 food3  food3  #unit	OVPPKPPP
a17 food3  food3  chatter	KKNP]PPP
a17 food3  food3  food()	NQKPVPPP
a17 food3  food3  food(-	OLNPWPPP
a17 food3  food3 ^ ^	TLPORPOP
a17 food3  unknown3  food(-	MMOPYPPP
a17 food3 colon food3 ^ ^	OONPUPPP
a17 food3 comma #w0  chatter	OPPPPPUM
a17 measure  #02  food(-	PPPPNUMP
a17 measure  chatter with food()	RTOPKPPP
a17 measure  detail  detail	MOXLOPPP
a17 measure  detail ^ ^	NPQVKPPP
a17 measure  food() comma food()	POXPIPPP
a17 measure  measure  detail(-	OMPPOXNO
a17 measure  measure ^ ^	POOPNOPW
a17 measure  measure()  food()	ONOPOTQP
a17 measure  unknown3 ^ ^	PONPTPPP
a17 measure()  food() ^ ^	PVKPOPPP
a17 measure()  food(-  food-)	PMVPMPPP
a17 milk()  food() ^ ^	PKOPVPPP
a17 milk-)  food() ^ ^	OMMPWPPP
a17 seller  #unit  detail	LPPPNRTP
a17 seller  chatter  chatter	LNOPWPPP
a17 seller  detail  food()	OLJP\\PPP
a17 seller  detail  food(-	OONPVPPP
a17 seller  detail(-  food-)	PIMP[PPP
a17 seller  food(-  food-)	PKQPUPPP
a17 seller  food(-  food--	PJLPZPPP
a17 seller  food3  food()	OMKPZPPP
a17 seller  measure  food()	MNOPUPQP
a17 seller  measure  food(-	PPPPUMNP
a17 seller with food() and food()	MNUPPPPP
a17 seller()  food(-  food-)	PLMPXPPP
a17 unknown1  #02 ^ ^	XPPMPPLP
a17 unknown1  a  unknown2	RPPPPNPP
a17 unknown1  aunit  detail	NPPPPTNP
a17 unknown1  chatter ^ ^	NOMXNPPP
a17 unknown1  chatter(-  food-)	QMPSPPPP
a17 unknown1  detail() ^ ^	SNPPPPPP
a17 unknown1  detail(-  food-)	ONJZPPPP
a17 unknown1  food()  unknown1	OOMTRPPP
a17 unknown1  food() ^ ^	QLKXPPOP
a17 unknown1  food() and food(-	ONMQUPPP
a17 unknown1  food() comma chatter	UOLPPPPP
a17 unknown1  food(-  food-)	PNIYPPPP
a17 unknown1  food1 ^ ^	JPOVQPPP
a17 unknown1  food2 ^ ^	OOOVOPOP
a17 unknown1  food3 ^ ^	LONXOPPP
a17 unknown1  unknown3 ^ ^	MPOUPPPP
a17 unknown1 with food() ^ ^	VLPOPPPP
a17 unknown2  #02 ^ ^	_ONOOOGO
a17 unknown2  #03 ^ ^	UPPPPPMP
a17 unknown2  detail  detail(-	XIPPPPPP
a17 unknown2  detail ^ ^	RPGMZPPP
a17 unknown2  energy ^ ^	UPPPPPJQ
a17 unknown2  food()  chatter	TJNTPPPP
a17 unknown2  food()  food()	MTPPPPPP
a17 unknown2  food() ^ ^	PNKVRPOP
a17 unknown2  food() and chatter	VKPPPPPP
a17 unknown2  food() comma detail	TLPPPPPP
a17 unknown2  measure  food(-	MNPPOWOP
a17 unknown2  unknown2 ^ ^	NONPUPPP
a17 unknown2 and food() ^ ^	WJPPPPPP
a17 unknown2 comma food(-  food-)	PVLPPPPP
a17 unknown2 with a  food(-	KPPPPUPP
a17 unknown2 with detail  food()	OMVPOPPP
a17 unknown2 with food() and food()	OJYPOPPP
a17 unknown3  #05  unknown3	JPPPNVOS
a17 unknown3  #unit  unknown3	PPPPWMMP
a17 unknown3  #w0 ^ ^	XPOPOPMN
a17 unknown3  food()  #exact	PMOPTPPP
a17 unknown3  food()  chatter	XJNOQPPP
a17 unknown3  food()  detail	PKMPXPPP
a17 unknown3  food()  food()	RQTPJPPP
a17 unknown3  food()  unknown3	PLNSTPPP
a17 unknown3  food() with food()	HNZNRPPP
a17 unknown3  food2 and food()	OOYPHPPP
a17 unknown3  food3 ^ ^	SMNORPPP
a17 unknown3  measure  chatter	ZPPPONKP
a17 unknown3  unknown3  chatter	XOOPJPPP
a17 unknown3  unknown3  food()	KTRPPPPP
a17 unknown3 and a  food()	JPPPOVPP
a17 unknown3 comma detail(-  food-)	OQSPMPPP
a17 unknown3 with a  food()	LPPPNWPP
a17 unknown3 with food() ^ ^	OVNPNPPP
a17 unknown3 with food() and food()	OIXPOPPP
a17 unknown3 with food() comma food()	PLVPNPPP
a18 #0.002  food(-  food-)	PLPPUPPP
a18 #01  food()  #02	ROPPMVMP
a18 #01  food()  #unit	PPPPPULP
a18 #01  food()  #w0	OPOPPUNP
a18 #01  food()  food(-	PXLPMPPP
a18 #01  food()  measure	OPPPUONP
a18 #01 stop food()  #02	UPPPOONP
a18 #02  chatter  #02	XPPPPKMP
a18 #02  chatter  food()	MRMOTPPP
a18 #02  detail  food()	PFUPUPPP
a18 #02  food()  #02	RPOPNWJP
a18 #02  food()  #unit	OOOPPWLP
a18 #02  food()  chatter	^ONPFPPP
a18 #02  food()  detail	XNQPJPPP
a18 #02  food()  unknown1	[OOPHPPP
a18 #02  food() colon food()	OLYPLPPP
a18 #02  food() with unknown3	MTPPOPPP
a18 #02  food2  measure	PUOPRKPP
a18 #02  food3  unknown3	LOOPWPPP
a18 #02  unknown2  food()	PKPPVPPP
a18 #02size  food() comma chatter	LPTPPPPP
a18 #03  chatter  #03	WOPPOLOP
a18 #03  chatter  #w1	VPPPPJPP
a18 #03  chatter  food()	IXOOPPPP
a18 #03  food()  #01	PPPPOTMP
a18 #03  food()  measure	NOOPSUMP
a18 #03  food() with food()	PTNPNPPP
a18 #03  food(-  food-)	PNMPVPPP
a18 #03 comma a  unknown3	IXPPPPPP
a18 #03 with food() and food()	OOYPJPPP
a18 #04  unknown3  unknown3	KOPWPPPP
a18 #05  food()  #05	LOPPNPWP
a18 #05  unknown3  #05	NPPPMWOO
a18 #exact  chatter  detail	JSSPQPPP
a18 #exact  chatter  food()	XMMMRPPP
a18 #exact  detail  #exact	XPPPOOLO
a18 #exact  detail  chatter	XROPHPPP
a18 #exact  detail  detail	IROOWPPP
a18 #exact  detail  food()	O\\JPKPPP
a18 #exact  detail  food3	OONPVPPP
a18 #exact  detail  measure	POOPUNPP
a18 #exact  detail comma food()	SWGPPPPP
a18 #exact  detail line food()	PULPPPPP
a18 #exact  detail(-  food-)	PXOPJPPP
a18 #exact  food()  #02	NPPPNNWP
a18 #exact  food()  #exact	QPOPNXLN
a18 #exact  food()  chatter	ZNLPMPPP
a18 #exact  food()  detail	VMRNMPPP
a18 #exact  food()  detail(-	PRSPKPPP
a18 #exact  food()  food(-	PVMPNPPP
a18 #exact  food()  measure	MSQPPMRP
a18 #exact  food()  unknown1	\\OOPFPPP
a18 #exact  food()  unknown2	WNKPQPOP
a18 #exact  food()  unknown3	TOSPKPPP
a18 #exact  food() and food()	OKXPOPPP
a18 #exact  food() and food(-	PJOPWPPP
a18 #exact  food() comma detail	MOWPLPPP
a18 #exact  food() comma detail()	OOSPOPPP
a18 #exact  food() comma food()	QPTPMPPP
a18 #exact  food() comma measure	OOUPLTNP
a18 #exact  food() with chatter	NOWPLPPP
a18 #exact  food() with detail	NK[PMPPP
a18 #exact  food() with detail(-	PMUPNPPP
a18 #exact  food(-  food-)	OVMOPOOO
a18 #exact  food(- and food-)	OFOP]PPP
a18 #exact  food(- with food--	ONMOYOOO
a18 #exact  food1  detail	TKMPSPPP
a18 #exact  food3  food()	OQTSIPPP
a18 #exact  food3  food3	OMOPUPPP
a18 #exact  measure  chatter	IWPPPPPP
a18 #exact  measure  food()	NSMPSPPP
a18 #exact  measure  measure	SWPPPJMP
a18 #exact  measure  unknown3	NNOPUPPP
a18 #exact  unknown1  food()	NONVOPPP
a18 #exact  unknown2  food()	LQNWPPPP
a18 #exact and food()  #exact	OPPPOOXJ
a18 #exact comma #exact  food()	PVKPPPPP
a18 #exact comma food()  #exact	OPPPOPUM
a18 #exact comma food()  food()	PKOPVPPP
a18 #exact comma food(-  food-)	PONPTPPP
a18 #exact line food()  food()	PKPPUPPP
a18 #unit  chatter  detail	QOKOWPPP
a18 #unit  detail  detail	NRJOVPPP
a18 #unit  detail  detail(-	PJOPWPPP
a18 #unit  food()  #w0	PWOPOJRP
a18 #unit  food()  detail	MNWPNPPP
a18 #unit  food()  food2	LNMPZPPP
a18 #unit  food()  food3	LRNPTPPP
a18 #unit  food()  measure	UOOPTOJO
a18 #unit  food()  unknown3	YNMONPOP
a18 #unit  food() and food()	OVOPLPPP
a18 #unit  food() colon food()	ONWPMPPP
a18 #unit  food() comma detail	LP[PIPPP
a18 #unit  food() comma food()	ULSPLPPP
a18 #unit  food() line food()	PMTPPPPP
a18 #unit  food() with detail(-	PYIPOPPP
a18 #unit  food() with food()	OTTPKPPP
a18 #unit  food(-  food-)	NKVOSPOO
a18 #unit  food2  food()	OOLPVPPP
a18 #unit  food3  food()	NQMPTPPP
a18 #unit  seller  detail	OOMPUPPP
a18 #unit  seller  food3	NMNPWPPP
a18 #unit  unknown1  food()	LPPVOPPP
a18 #unit  unknown3  food()	KNNOZPPP
a18 #w0  food()  #w0	XPMPOKSO
a18 #w0  food()  measure	PPTPPQLP
a18 #w0  unknown3  food()	OLMUSPPP
a18 #w1  food(-  food-)	OONPVPPP
a18 #w2  food()  measure	LPOPSOUP
a18 #w3  chatter  #w3	WPOOPLNP
a18 ^  #0.002  food()	KUPPPPPP
a18 ^  #0/00  unknown3	TLPPPPPP
a18 ^  #01  chatter	JTPPRPPP
a18 ^  #01 stop food()	JXNPPPPP
a18 ^  #02  detail	HYPPPPPP
a18 ^  #02  detail()	MTPPPPPP
a18 ^  #03  chatter	HTPPTPPP
a18 ^  #exact  chatter	HXPPPPPP
a18 ^  #exact  detail	C_NPPPPP
a18 ^  #exact  detail(-	OTNPPPPP
a18 ^  #exact  food()	H\`JPOOPP
a18 ^  #exact  food1	KVPPPPPP
a18 ^  #exact  food2	JXPPOPPP
a18 ^  #exact  unknown2	HYPPPPPP
a18 ^  #exact  unknown3	D^OPPOPP
a18 ^  #unit  detail	GXNPSPPP
a18 ^  #unit  food()	LSMPVPPP
a18 ^  #unit  food(-	LRJPYPPP
a18 ^  #unit  food2	GZOPQPPP
a18 ^  #unit  food3	IYOPPPPP
a18 ^  #unit  unknown2	HYPPPPPP
a18 ^  #unit  unknown3	HYPPPPPP
a18 ^  #w0  detail(-	NSPPPPPP
a18 ^  #w0  unknown3	KUPPPPPP
a18 ^  #w2  detail	OPNPTPPP
a18 ^  #w2  food()	WJOPPPPP
a18 ^  #w2  unknown3	JTPPSPPP
a18 ^  #w3  chatter	JVPPPPPP
a18 ^  aunit  #02	OUPPPLPP
a18 ^  aunit  detail	JVPPPPPP
a18 ^  aunit  food2	GYPPPPPP
a18 ^  aunit  unknown2	GYPPPPPP
a18 ^  aunit with food()	OJWPPPPP
a18 ^  chatter  #01	VPPPPJPP
a18 ^  chatter  #02	ZOPPRHNP
a18 ^  chatter  #03	ROPPPPPP
a18 ^  chatter  #exact	VPPPPKPP
a18 ^  chatter  a	QOPPORPP
a18 ^  chatter  chatter(-	XIPPPOPP
a18 ^  chatter  detail(-	QLOPTPPP
a18 ^  chatter  energy	KOPPOOPX
a18 ^  chatter  food2	RIOPWOPP
a18 ^  chatter  food3	NINP\\PPP
a18 ^  chatter  measure	POPPXNMP
a18 ^  chatter  unknown3	PMPPUPPP
a18 ^  chatter colon food()	KYMPPPPP
a18 ^  chatter comma food(-	KXOPOPPP
a18 ^  chatter with food()	VLOPOPPP
a18 ^  chatter()  food()	LNOPXPPP
a18 ^  chatter()  food(-	PMOPTPPP
a18 ^  chatter(-  food-)	QKNPXOOP
a18 ^  detail  chatter	JNOPZPPP
a18 ^  detail  detail(-	OLOPWPPP
a18 ^  detail  food()	OOOPTPPP
a18 ^  detail  food(-	LNOPXPPP
a18 ^  detail  food3	KONPXPPP
a18 ^  detail(-  food-)	OMOPUPPP
a18 ^  food()  #0/00	UOPPNMRP
a18 ^  food()  #01	QOPPNLVP
a18 ^  food()  #02	POOPRIWP
a18 ^  food()  #03	POPPMNWP
a18 ^  food()  #04	VOOPKOSP
a18 ^  food()  #exact	UOPPOIUN
a18 ^  food()  #unit	SOPPNJVO
a18 ^  food()  #w0	MN\\POJOQ
a18 ^  food()  #w1	LPOPMVRP
a18 ^  food()  #w2	LMQPNTUO
a18 ^  food()  aunit	NPPPNMWP
a18 ^  food()  detail	OOTRNPOP
a18 ^  food()  energy	MOOPLO\`K
a18 ^  food()  food(-	OLPPUPPP
a18 ^  food()  food3	OLRPUPOP
a18 ^  food()  measure	MPPPOMWO
a18 ^  food()  unknown3	OLTULPOP
a18 ^  food() and aunit	JPPPOZNP
a18 ^  food() and food()	OVMPNPPP
a18 ^  food() and food2	MKOPZPPP
a18 ^  food() and unknown2	YNOPLOPP
a18 ^  food() colon #02	MONPMQXO
a18 ^  food() colon food()	NM^PHPPP
a18 ^  food() comma #exact	NPPPOYRI
a18 ^  food() comma chatter	VPKPOPPP
a18 ^  food() comma detail	LO_PEPPP
a18 ^  food() comma detail(-	SVOPIPPP
a18 ^  food() comma food()	QVNPKPPP
a18 ^  food() comma food(-	OUQPLPPP
a18 ^  food() comma food1	ZONPJPPP
a18 ^  food() comma food2	KSWPLPPP
a18 ^  food() comma food3	VPJPQPPP
a18 ^  food() comma unknown3	M[KPNPPP
a18 ^  food() stop detail(-	OZLPLPPP
a18 ^  food() stop food()	NZMPKPPP
a18 ^  food() stop unknown2	VNOPOPPP
a18 ^  food() with #exact	PPPPPSMP
a18 ^  food() with a	NOOPPUOP
a18 ^  food() with aunit	LPPPPUPP
a18 ^  food() with chatter	WMSPIPPP
a18 ^  food() with food(-	OSVPJOPP
a18 ^  food() with unknown3	G\\PPNPPP
a18 ^  food(-  food-)	OPPOTOOO
a18 ^  food1  food()	TINPUPPP
a18 ^  food2  food()	VGRPQPPP
a18 ^  food2  food3	PIKP\\PPP
a18 ^  food2 comma detail	OPUPLPPP
a18 ^  food3  #unit	NPOPLOYP
a18 ^  food3  detail(-	PKTPQPPP
a18 ^  food3  food()	TFLP[PPP
a18 ^  food3  food(-	OHLP^PPP
a18 ^  food3  food3	QIOPXPPP
a18 ^  food3 comma detail	PPXPIPPP
a18 ^  food3 stop food()	SMPPPPPP
a18 ^  measure  measure	TJOPNZLO
a18 ^  seller  chatter	MNOPVPPP
a18 ^  seller  detail	NNQPTPPP
a18 ^  seller  detail(-	PJOPWPPP
a18 ^  seller  food()	MJPPZPPP
a18 ^  seller  food(-	PGLP^PPP
a18 ^  seller  food1	MNOPVPPP
a18 ^  seller  food2	MNOPVPPP
a18 ^  seller  measure	JNOPYQOP
a18 ^  seller  unknown2	MOPPUPPP
a18 ^  seller  unknown3	LOPPVPPP
a18 ^  unknown1  #exact	WPPPPJPP
a18 ^  unknown1  a	VPPPPJPP
a18 ^  unknown1  food()	SMPPPPPP
a18 ^  unknown2  #02	ZPPPPGPP
a18 ^  unknown2  detail	VJPPPPPP
a18 ^  unknown2  food()	TKPPRPPP
a18 ^  unknown3  #exact	OPPPMK[P
a18 ^  unknown3  detail	UGKPYPPP
a18 ^  unknown3  food(-	SHMPYPPP
a18 ^  unknown3  food3	MMNPXPPP
a18 ^  unknown3 comma detail(-	O[JPKPPP
a18 ^  unknown3 comma food()	O[MPJPPP
a18 ^ ^ ^  aunit	OOPPPTPP
a18 ^ ^ ^  food()	TSNPONPP
a18 ^ with detail  food()	VJPPPPPP
a18 ^ with food()  chatter	KPSPSPPP
a18 a  chatter  measure	HNOPOUWP
a18 a  chatter with a	WPPPPJPP
a18 a  detail  measure	KOPPPVPP
a18 a  food()  food()	LLLP]PPP
a18 a  food() comma chatter	ZPLPKPPP
a18 a  food() comma detail	WPNPKPPP
a18 a  food() comma food()	NNVPNPPP
a18 a  food() comma unknown1	UPPPLPPP
a18 a  food() with food()	VSPPIPPP
a18 a  food() with food2	WQMPLPPP
a18 a  food(-  food-)	WKLOTOOP
a18 a  food2  chatter	KPPPVPPP
a18 a  food2  food()	UIROQPPP
a18 a  food3  detail	KPNPXPPP
a18 a  unknown1  food()	SNPNRPPP
a18 a  unknown1  food2	VOONOPPP
a18 a  unknown1  measure	SVPPPHOP
a18 a  unknown2  chatter	TPPPMPPP
a18 a  unknown3  food2	KOOPWPPP
a18 aunit  detail  detail(-	NVNOOPPP
a18 aunit  food()  food()	NHKP\`PPP
a18 aunit  food()  unknown1	ZOOPIPOP
a18 aunit  food()  unknown2	XPNPLPPP
a18 aunit  food() and chatter	SNPPPPPP
a18 aunit  food() comma food()	OMWPMPPP
a18 aunit  food() with a	SPPPPMPP
a18 aunit  food() with food()	VSMPKPPP
a18 aunit  food(-  food-)	MLJOaOOO
a18 aunit  food(- with food-)	UOUPHPPP
a18 aunit  unknown2  food()	MWNNPPPP
a18 chatter  #02  detail	UKQPOPPP
a18 chatter  #02  food()	NLVPPPPP
a18 chatter  #02  food3	PKWPOPPP
a18 chatter  #exact  detail(-	MWNPOOPP
a18 chatter  #exact  food(-	MWNPPPPP
a18 chatter  #exact  food3	MTPPPPPP
a18 chatter  #unit  detail	OSOPPPPP
a18 chatter  #unit  unknown2	XIPPPPPP
a18 chatter  #w0  food()	SMNSOPPP
a18 chatter  #w2  chatter	XJOPOPPP
a18 chatter  #w2  food(-	NRSPMPPP
a18 chatter  a  food()	XLMOPPPP
a18 chatter  a  food(-	VIRPOPPP
a18 chatter  a  unknown2	SKPPSPPP
a18 chatter  aunit  chatter	ZHOPPPPP
a18 chatter  aunit  food()	YMMOOOPP
a18 chatter  aunit  food2	WKPPPPPP
a18 chatter  aunit  unknown2	TMPPPPPP
a18 chatter  aunit  unknown3	VKPPPPPP
a18 chatter  chatter  #01	NPPPPPTP
a18 chatter  chatter  #05	NPPPPPPT
a18 chatter  chatter  #exact	KOOOPXQO
a18 chatter  chatter  #w1	LNOOQSUO
a18 chatter  chatter  #w5	SOPPPNPP
a18 chatter  chatter  asize	NLPPPWQO
a18 chatter  chatter  aunit	UNOOPMOQ
a18 chatter  chatter  detail	RPSOMOPP
a18 chatter  chatter  detail()	SQMPPPOP
a18 chatter  chatter  detail(-	JWQPQNPP
a18 chatter  chatter  food()	TTNNONOO
a18 chatter  chatter  food2	WPMOOOOO
a18 chatter  chatter  measure	XNOOPQLO
a18 chatter  chatter  seller	VLPPPOPP
a18 chatter  chatter  unknown1	NOOOWOOO
a18 chatter  chatter  unknown2	TNNPQOOP
a18 chatter  chatter  unknown3	]LLNOOOO
a18 chatter  chatter colon #01	MPPPPSPP
a18 chatter  chatter comma #exact	NPPPPTOO
a18 chatter  chatter with a	PPPPORPP
a18 chatter  chatter with food(-	MVNPPPPP
a18 chatter  chatter with food2	TOOPOPPP
a18 chatter  chatter with unknown3	XNKPOPPP
a18 chatter  detail  a	WPPPPJPP
a18 chatter  detail  chatter	XPNPKPPP
a18 chatter  detail(-  food-)	UNMPQPPP
a18 chatter  food()  #01	OPPPNXKP
a18 chatter  food()  #02	MPPPNRTP
a18 chatter  food()  #exact	PPPPOLVO
a18 chatter  food()  detail	WNLPOPPP
a18 chatter  food()  detail(-	PWOPKPPP
a18 chatter  food()  food2	VRMONPOP
a18 chatter  food()  measure	OPTPSOMO
a18 chatter  food()  unknown3	PUQPJPPP
a18 chatter  food() and food()	WQRQGOOO
a18 chatter  food() comma chatter	VPLPNPPP
a18 chatter  food() comma detail	QQNPPPPP
a18 chatter  food() comma food()	MOWPNPPP
a18 chatter  food() stop detail(-	VJPPPPPP
a18 chatter  food() with #02	OPPPPSOP
a18 chatter  food(-  food-)	WMLOROOO
a18 chatter  food(- and food-)	USOOKOOO
a18 chatter  food1  a	IPPPPWPP
a18 chatter  food1  chatter	SPOPOPPP
a18 chatter  food1  food()	YLMOQPPP
a18 chatter  food2  food()	RMOOSPPP
a18 chatter  food2 comma #02	TPPPPHTP
a18 chatter  food2 comma food()	JVPPPPPP
a18 chatter  food2 with food()	QTJPQPPP
a18 chatter  food3  food3	RUOPKPPP
a18 chatter  unknown1  chatter	\\ONJNPOP
a18 chatter  unknown1  food()	YMPKPPPP
a18 chatter  unknown1  food(-	UNPMPPPP
a18 chatter  unknown1  food2	VPPMNPPP
a18 chatter  unknown1 with a	RPPPPOPP
a18 chatter  unknown2  food()	XLLPQPPP
a18 chatter  unknown2  measure	VPPPRPIP
a18 chatter  unknown2 and a	KPPPPUPP
a18 chatter  unknown3  food3	WOLOOPPP
a18 chatter  unknown3  unknown3	WONONPPP
a18 chatter and chatter  a	JPPPPVPP
a18 chatter and chatter  measure	JTPPOSPP
a18 chatter and detail  a	IPPPPRVP
a18 chatter colon food(-  food-)	OKNPYPPP
a18 chatter comma #exact  food()	YFQPPPPP
a18 chatter comma chatter  #w1	XPPPPPHP
a18 chatter comma chatter  a	KPPPPUPP
a18 chatter comma chatter  measure	UPPPPPKP
a18 chatter comma chatter comma a	MPPPPTPP
a18 chatter comma food()  chatter	UPOPLPPP
a18 chatter comma food(-  food-)	SLOPTPPP
a18 chatter stop chatter  #01	MPPPPSPP
a18 chatter stop chatter  #w1	UPPPPLPP
a18 chatter stop chatter  food(-	GYPPPPPP
a18 chatter stop food3 stop food()	ONUPOPOP
a18 chatter with #unit  detail()	ROOPPPPP
a18 chatter with aunit  food()	SOOPPPPP
a18 chatter with detail  food()	RNJOWPPP
a18 chatter with food()  detail	MNWPNPPP
a18 chatter with food()  food2	NOOPUPPP
a18 chatter with food() and food()	RK_OHPOO
a18 chatter with food() and food(-	PNTPOPPP
a18 chatter with food(-  food-)	ONKPZPPP
a18 chatter with food2  food()	PPJPWPPP
a18 chatter with measure  food()	XHPPPPPP
a18 chatter(-  food-)  food()	ONVPNPPP
a18 chatter(-  food-)  unknown1	XONPKPPP
a18 chatter(-  food-) and food(-	PXPPIPPP
a18 chatter(-  food-) comma detail	NPIPYPPP
a18 chatter(-  food-) comma food()	OMMPWPPP
a18 chatter(-  food-) with detail(-	PMSPQPPP
a18 chatter(-  food--  food-)	OMTPQPOP
a18 chatter--  food-)  chatter	VOOPLPPP
a18 chatter--  food-)  food()	NSVPJPPP
a18 chatter--  food-) with detail(-	PIZPNPPP
a18 detail  #exact  food()	RTJPPPPP
a18 detail  #exact  food(-	PUKPPPPP
a18 detail  #unit  detail	WNLPPPPP
a18 detail  #unit  detail(-	OVLPPPPP
a18 detail  a  food()	M]HPOPPP
a18 detail  chatter  #02	OPOPPSOP
a18 detail  chatter  a	[PPPPGOP
a18 detail  chatter  detail	JOWPOPPP
a18 detail  chatter  food()	ONVNPPPP
a18 detail  chatter  food2	GTSPRPPP
a18 detail  chatter  unknown3	KPVPQPPP
a18 detail  chatter comma detail	NRMPSPPP
a18 detail  detail  detail	POUOMPPP
a18 detail  detail  food()	NLUOSPPP
a18 detail  detail  food(-	UJRPOPPP
a18 detail  detail  measure	OPNPOPXL
a18 detail  food()  #02	UPPPMRLP
a18 detail  food()  #exact	OPPPONTP
a18 detail  food()  chatter	PRSPLPPP
a18 detail  food()  detail	TSLQLPPP
a18 detail  food()  food()	NSQPOPPP
a18 detail  food()  food(-	PYNPJPPP
a18 detail  food()  measure	NOOPSRLR
a18 detail  food()  unknown3	XSMOJPPP
a18 detail  food() and food()	QXNPJPPP
a18 detail  food() colon food3	OOXPJPPP
a18 detail  food() comma detail	NOOPVPPP
a18 detail  food() comma food()	OIOPZPPP
a18 detail  food() comma measure	POMPVORN
a18 detail  food() comma unknown3	OLUPPPPP
a18 detail  food() with food()	NKYOPOPP
a18 detail  food() with unknown3	XMNPOPPP
a18 detail  food(-  food-)	OUQOMPOO
a18 detail  food2 comma detail	NPLPVPPP
a18 detail  food3  food()	MMPPWPPP
a18 detail  unknown1  food()	NNNXOPPP
a18 detail  unknown3  food()	NOLPWPPP
a18 detail  unknown3  unknown3	OPKPVPPP
a18 detail comma chatter  detail	PMNNXPPP
a18 detail comma detail  chatter	OOOPSPPP
a18 detail comma detail  food()	LUPPOPPP
a18 detail comma detail comma unknown1	RPPPOPPP
a18 detail line #exact  food()	PXJPOPPP
a18 detail with #exact  food()	PTMPPPPP
a18 detail with #exact  measure	PMWPPMPP
a18 detail with food()  food2	NPOPTPPP
a18 detail with food() and food()	NGYOTPPP
a18 detail with food2  food()	PPJPWPPP
a18 detail()  food() comma detail	SOIPVPPP
a18 detail()  food2  food()	PLJPZPPP
a18 detail(-  food-)  #04	YOOPMPNP
a18 detail(-  food-)  #05	UPOPNPOP
a18 detail(-  food-)  #w0	OONPPXMN
a18 detail(-  food-)  #w1	MPSPNOTP
a18 detail(-  food-)  chatter	XTNPGPPP
a18 detail(-  food-)  detail	SQUOHPPP
a18 detail(-  food-)  food()	PSNPPPPP
a18 detail(-  food-)  food3	WKQPNPOP
a18 detail(-  food-)  unknown1	TOUPHPPP
a18 detail(-  food-)  unknown2	SUOPKPPP
a18 detail(-  food-) and aunit	NOOPOUOP
a18 detail(-  food-) and chatter(-	PKPPVPPP
a18 detail(-  food-) and food(-	PNOPUPPP
a18 detail(-  food-) and food2	NMOPWPPP
a18 detail(-  food-) colon #exact	PPPPOLWO
a18 detail(-  food-) comma #exact	PPPPPXKO
a18 detail(-  food-) comma #unit	NOOPOSLT
a18 detail(-  food-) comma detail()	ONJP[POP
a18 detail(-  food-) comma food3	NLJP]PPP
a18 detail(-  food-) line food()	OUMPOPPP
a18 detail(-  food-) stop detail(-	OXLPNPPP
a18 detail(-  food-) stop food()	MVPONPPP
a18 detail(-  food-) with food2	VRKPOPPP
a18 detail(-  food-) with unknown3	OKWPPPPP
a18 detail(-  food--  food--	ONMPXPOP
a18 detail--  food-)  #exact	OPPPOOTO
a18 detail--  food-)  detail	OOUPNPPP
a18 detail--  food-)  detail(-	PINPYPPP
a18 detail--  food-)  food(-	QRRPKPPP
a18 detail--  food-)  measure	OPSPKNUP
a18 detail--  food-)  unknown3	UNOPNPPP
a18 detail--  food-) comma food(-	PWLPMPPP
a18 energy  #exact  food()	XHPPPPPP
a18 energy line food()  energy	OPPPOPUN
a18 food()  #02  detail	MNQPTPPP
a18 food()  #02  food(-	PWKPOPPP
a18 food()  #02  food3	VQKPOPPP
a18 food()  #02  unknown2	XMNPOPPP
a18 food()  #exact  food()	NOXONOOO
a18 food()  #exact  food2	MK[PNPPP
a18 food()  #exact  measure	NSMPOKYP
a18 food()  #exact  unknown2	KNYPOPPP
a18 food()  #exact  unknown3	QKUPOPPP
a18 food()  #exact comma detail	OVLPOPPP
a18 food()  #exact with chatter	LPVPOPPP
a18 food()  #unit  detail(-	ORQPOPPP
a18 food()  #unit  food()	OQSPOPPP
a18 food()  #unit with food()	P[GPPPPP
a18 food()  #w1  food3	LOVPOPPP
a18 food()  #w2  unknown3	SLNOTPPP
a18 food()  a  food()	NSOPPPPP
a18 food()  chatter  #exact	NPPPPSTK
a18 food()  chatter  #unit	QPPPPLMV
a18 food()  chatter  #w0	POLOOTUL
a18 food()  chatter  aunit	TPOOPNNR
a18 food()  chatter  chatter	USNONOOO
a18 food()  chatter  detail(-	OMUOPPPP
a18 food()  chatter  food3	WMKORPPP
a18 food()  chatter  measure	QOOOOQRO
a18 food()  chatter  unknown1	UOOPNPOP
a18 food()  chatter  unknown3	_JJMSOOO
a18 food()  chatter with a	TPPPPMPP
a18 food()  chatter with food()	LL\\ONPOP
a18 food()  chatter with food3	KK\\POPPP
a18 food()  detail  #unit	NPOPPLZN
a18 food()  detail  #w0	NPUPPNPP
a18 food()  detail  food()	SNNOSPPP
a18 food()  detail  food(-	PKQPUPPP
a18 food()  detail  measure	POPPLOZL
a18 food()  detail  unknown3	SNLPTPPP
a18 food()  detail comma #w0	OPPPPOUO
a18 food()  detail comma a	NPPPPMPU
a18 food()  detail with detail	OLVPPPPP
a18 food()  detail with food()	NTSPMPPP
a18 food()  detail with food(-	PMUPOPPP
a18 food()  detail with unknown2	LOUPPPPP
a18 food()  detail with unknown3	IPXPPPPP
a18 food()  detail() and detail	OPLPVPPP
a18 food()  detail(-  food-)	RSLPPPPP
a18 food()  energy  food()	KVOPQPPP
a18 food()  food()  #01	OPPPOYIP
a18 food()  food()  #05	VPNPOPNP
a18 food()  food()  #w0	NOMPNTTP
a18 food()  food()  chatter	URNPLPPP
a18 food()  food()  detail()	NTWPHPOP
a18 food()  food()  food()	NUVOJPOO
a18 food()  food()  food(-	PVPPKPPP
a18 food()  food()  food2	RPVOKPOO
a18 food()  food()  measure	QQMPOSKU
a18 food()  food()  unknown1	YPNPKPPP
a18 food()  food()  unknown2	QOOPSPPP
a18 food()  food() and a	JPPPOXOP
a18 food()  food() and detail	KRXPMPPP
a18 food()  food() and food()	OOMOVPPP
a18 food()  food() and food3	PPLPUPPP
a18 food()  food() colon food()	PWJPOPPP
a18 food()  food() comma #w0	OOOPONXM
a18 food()  food() comma chatter	ROJPVPPP
a18 food()  food() comma detail	NOLPVPPP
a18 food()  food() comma detail(-	PIPPWPPP
a18 food()  food() comma food()	OQKPVPPP
a18 food()  food() comma measure	NOWPORNM
a18 food()  food() stop #w0	OPOPPPLW
a18 food()  food() with food()	PNSPPPPP
a18 food()  food() with food(-	PNLPVPPP
a18 food()  food(-  food-)	OWSPIPPP
a18 food()  food(- and food-)	POTPMPPP
a18 food()  food2  food()	OTSPKPPP
a18 food()  food2 comma detail	MPYPKPPP
a18 food()  food2 comma food()	UKPPPPPP
a18 food()  food3  chatter	WOOPLPPP
a18 food()  food3  food()	PVUPEPPP
a18 food()  food3  food(-	PYPPGPPP
a18 food()  food3  food2	NONPUPPP
a18 food()  measure  chatter	XOOPJPPP
a18 food()  measure  detail(-	PUKPPPPP
a18 food()  measure  food()	OUMPPPPP
a18 food()  measure  food2	NPVPMPPP
a18 food()  measure  measure()	NOOONNTT
a18 food()  measure  unknown3	MOMPWPPP
a18 food()  measure and food()	OOVPMPPP
a18 food()  measure comma food()	NXMPMPPP
a18 food()  measure with food()	OSLPQPPP
a18 food()  measure()  food()	SROPKPPP
a18 food()  unknown1  #01	QPPOVNMP
a18 food()  unknown1  detail(-	OONUPPPP
a18 food()  unknown1  food()	PMKYPPPP
a18 food()  unknown1  food(-	ONNWPPPP
a18 food()  unknown1  unknown3	MOPTPPPP
a18 food()  unknown1 with a	VPPPPKPP
a18 food()  unknown2  chatter	VOMPOPPP
a18 food()  unknown2  food()	QKOVPPPP
a18 food()  unknown2 with detail(-	PLTPPPPP
a18 food()  unknown3  detail(-	PUPPKPPP
a18 food()  unknown3  food()	MSQRMPPP
a18 food()  unknown3  measure	MPOPXRJP
a18 food()  unknown3  unknown3	URRPHPPP
a18 food()  unknown3 with unknown3	OORPPPPP
a18 food() and #02  food(-	PUKPPPPP
a18 food() and #exact  detail(-	PMTPPPPP
a18 food() and #exact  food()	OHYPPPPP
a18 food() and #exact  food(-	PKUPPPPP
a18 food() and #exact  measure	PKPPPUPP
a18 food() and #w1  food()	OWJPPPPP
a18 food() and #w2  food2	VKPPOPPP
a18 food() and a  food(-	OTPPOPPP
a18 food() and a  unknown3	NUNPPPPP
a18 food() and chatter  #w1	LPPPPPUP
a18 food() and chatter  food()	HZPOPPPP
a18 food() and chatter  food(-	MWMOPPPP
a18 food() and chatter with food()	OJXPPPPP
a18 food() and detail  a	HOPPQWSO
a18 food() and detail  aunit	MPPPPVNO
a18 food() and detail() stop food()	PMOPTPPP
a18 food() and food()  #exact	PPPPPPIX
a18 food() and food()  detail	UNHOWPPP
a18 food() and food()  detail(-	PMOPTPPP
a18 food() and food()  energy	OPOPOPKX
a18 food() and food()  food()	UCEPcPPP
a18 food() and food()  food(-	PGOPZPPP
a18 food() and food()  food1	YOMPLPPP
a18 food() and food()  food2	ROLPTPPP
a18 food() and food()  food3	MLJP^PPP
a18 food() and food()  unknown3	NMMTUPPP
a18 food() and food() comma #exact	PPPPPPKU
a18 food() and food() comma #unit	OPPPPNNU
a18 food() and food() comma a	UPPPPLPP
a18 food() and food() comma chatter	WPLPOOPP
a18 food() and food() comma detail	MOIP[PPP
a18 food() and food() comma food()	QUIPRPPP
a18 food() and food() comma food(-	PWJPPPPP
a18 food() and food() comma measure	VPPPOLOP
a18 food() and food() with a	NPPPSROP
a18 food() and food() with food()	PJMO[PPP
a18 food() and food() with food(-	PGKP_PPP
a18 food() and food() with unknown3	UNNPPPPP
a18 food() and food(-  food-)	PMEOaPOP
a18 food() and food(- and food-)	OOIPZPPP
a18 food() and food3  food()	PNMPVPPP
a18 food() and unknown2  food()	YNNKPPPP
a18 food() colon chatter  #exact	JPPPPOWP
a18 food() colon detail  food()	LLZOOPPP
a18 food() colon food()  chatter	KPPPVPPP
a18 food() colon food() stop detail	LMXPOPPP
a18 food() comma #02  food()	TKRPPPPP
a18 food() comma #exact  detail(-	PSNPPPPP
a18 food() comma a  food()	NOSPPPPP
a18 food() comma chatter  #0/00	MOOOOOST
a18 food() comma chatter  #w0	POOOPNPU
a18 food() comma chatter  aunit	MPPPPOUP
a18 food() comma chatter  chatter	MOOOWPPP
a18 food() comma chatter  food(-	JUTOOPPO
a18 food() comma chatter  measure	OOOPQTNP
a18 food() comma chatter with food()	LLROXOOO
a18 food() comma detail  food()	OOOOTPPP
a18 food() comma detail and detail	ROLOSPPP
a18 food() comma food()  food()	OQCP]PPP
a18 food() comma food()  food2	OPKPWPPP
a18 food() comma food()  unknown3	OPJPXPPP
a18 food() comma food() and chatter	JSUPOPPP
a18 food() comma food() and detail(-	OMWPNPPP
a18 food() comma food() and food()	NIVOUPOP
a18 food() comma food() and food(-	ONWONOOO
a18 food() comma food() colon food()	POAPaPPP
a18 food() comma food() comma food()	PISOUOOO
a18 food() comma food() comma food(-	PIWPSPPP
a18 food() comma food() comma unknown3	NMVPPPPP
a18 food() comma food() stop #w0	OPOPPQVK
a18 food() comma food() with food(-	PMOPTPPP
a18 food() comma food(-  food-)	OLIP]PPP
a18 food() comma food2 comma food()	PKOPWPPP
a18 food() comma food3  food()	JOUORPPP
a18 food() comma food3  food3	KNMPZPPP
a18 food() comma measure  measure	OPOPOPPU
a18 food() comma unknown2  food()	ONOUPPPP
a18 food() line #unit  food(-	PLTPPPPP
a18 food() line food()  food()	PVOPLPPP
a18 food() line measure  food()	PSNPPPPP
a18 food() stop a  detail	NVMPPPPP
a18 food() stop detail and detail	OOWPLPPP
a18 food() with #01  food(-	PKUPPPPP
a18 food() with #03  food()	PPPPPPPP
a18 food() with #exact  food()	QRNPPPPP
a18 food() with #unit  detail	PKVPOPPP
a18 food() with a  food()	PMSPQPPP
a18 food() with chatter  food()	IYOOPPPP
a18 food() with chatter  measure	VPOPPPKP
a18 food() with detail  food()	MUJOVPPP
a18 food() with food()  #exact	OPPPOOJW
a18 food() with food()  energy	PPPPOPJW
a18 food() with food()  food(-	PNMPVPPP
a18 food() with food()  food2	POKPVPPP
a18 food() with food()  measure	OOOPPRJV
a18 food() with food() and food()	OVSOJPOO
a18 food() with food() and food2	TQNPNPPP
a18 food() with food() comma #unit	PPPPPPMT
a18 food() with food() comma detail	ITOOVPPP
a18 food() with food() comma food()	OONPUPPP
a18 food() with food() comma unknown1	MOOPUPPP
a18 food() with food(-  food-)	OMHP]PPP
a18 food() with food2  food()	ONNPVPPP
a18 food() with food2 and food()	PHQPXPPP
a18 food() with measure  food()	ORGPXPPP
a18 food() with unknown2  food()	PPIPXPPP
a18 food(-  detail--  food-)	OMNPXPPP
a18 food(-  food-)  #w0	NNOOMTUO
a18 food(-  food-)  asize	VPPPPOLP
a18 food(-  food-)  chatter	UPSOKOOO
a18 food(-  food-)  chatter(-	TPSPKPOP
a18 food(-  food-)  detail	TPNPOPOP
a18 food(-  food-)  food1	SSNPMPOP
a18 food(-  food-)  food3	TTQPHPOP
a18 food(-  food-)  macro	VPPPLPOP
a18 food(-  food-)  unknown1	WORPJOOP
a18 food(-  food-)  unknown2	\\ONOKOOO
a18 food(-  food-)  unknown3	SSQOLPOP
a18 food(-  food-) and detail(-	OYKPOOPP
a18 food(-  food-) and food(-	OVMPPOPP
a18 food(-  food-) and unknown1	YOPPIPPP
a18 food(-  food-) colon chatter	ZOKONPPP
a18 food(-  food-) colon detail	MNYOOPPO
a18 food(-  food-) comma #01	OPPPOWLP
a18 food(-  food-) comma #w0	OPSPOSPM
a18 food(-  food-) comma #w1	OPOPNSSO
a18 food(-  food-) comma detail	OOVOMPPP
a18 food(-  food-) comma food()	NUTOMOOO
a18 food(-  food-) comma food2	QNWPKPPP
a18 food(-  food-) line detail	WKRPNPPP
a18 food(-  food-) line food()	OOUPNPPP
a18 food(-  food-) stop chatter	WOLPOPPP
a18 food(-  food-) with #w0	NNNPOYNO
a18 food(-  food-) with asize	OPPPPSPP
a18 food(-  food-) with chatter(-	PTNPOPPP
a18 food(-  food-) with food2	RQQONPPP
a18 food(-  food-) with food3	XOOOMOOO
a18 food(-  food-) with unknown2	WQMOMOOO
a18 food(-  measure--  food-)	OMLPXPPP
a18 food(- and food-)  chatter	UROPJPPP
a18 food(- and food-)  food()	ONOPTPPP
a18 food(- and food-)  food(-	PJQPVPPP
a18 food(- and food-) colon detail	UPLPOPPP
a18 food(- and food-) with detail(-	PYJPOPPP
a18 food(- and food--  food-)	OSMPSPOP
a18 food(- with food-) with food()	OUMPNPPP
a18 food-)  #01  detail(-	PSNPPPPP
a18 food-)  #01  food()	RYHPOPPP
a18 food-)  #01  food(-	PWKPPPPP
a18 food-)  #02  chatter	IXOPQPPP
a18 food-)  #02  detail	OWLPOPPP
a18 food-)  #02  food()	RROPNPPP
a18 food-)  #02  food(-	O[HPOPPP
a18 food-)  #02  food3	PHWPRPPP
a18 food-)  #02  unknown3	JVLPTPPP
a18 food-)  #02 with detail	NYJPOPPP
a18 food-)  #03  food()	QXKPMPPP
a18 food-)  #03  unknown3	\\LLNOPOP
a18 food-)  #04  chatter	MPPPTPPP
a18 food-)  #exact  chatter	XNLPOPPP
a18 food-)  #exact  detail(-	PROPPPPP
a18 food-)  #exact  food(-	O\`DPNPPP
a18 food-)  #exact comma food()	N]HPOPPP
a18 food-)  #exact comma food(-	OVNOOOOO
a18 food-)  #exact comma unknown3	LXNPOPPP
a18 food-)  #exact with chatter	UOMPPPPP
a18 food-)  #unit  chatter	VMNPOPPP
a18 food-)  #unit  detail(-	PWLPOPPP
a18 food-)  #unit  food()	NVNPNPPP
a18 food-)  #w0  food()	TMLPTPPP
a18 food-)  #w0  food(-	OTOPOPPP
a18 food-)  #w0 with food()	PULPPPPP
a18 food-)  asize  #w1	VPPPPPKP
a18 food-)  chatter  #0/00	NPOOPPWM
a18 food-)  chatter  #02	TPPPPUIP
a18 food-)  chatter  #03	MPPPPWMP
a18 food-)  chatter  #04	KPPPPPVP
a18 food-)  chatter  #w3	YONOPOMO
a18 food-)  chatter  a	KPPPPVQP
a18 food-)  chatter  aunit	UPPPPMPN
a18 food-)  chatter  chatter	YOMNNPOP
a18 food-)  chatter  food3	TNPOOPPP
a18 food-)  chatter  seller	TNPPOPPP
a18 food-)  chatter  unknown3	cNFMNOOO
a18 food-)  chatter with detail(-	PKVPOPPP
a18 food-)  chatter with food()	MUQOOPPP
a18 food-)  chatter with food2	IWTONPOP
a18 food-)  chatter with food3	NMVPPPPP
a18 food-)  detail  #exact	MPPPOOYL
a18 food-)  detail  food()	RQHOVPPP
a18 food-)  detail  unknown1	YPOPJPPP
a18 food-)  detail  unknown3	OPVPLPPP
a18 food-)  detail with food()	MJ[PNPPP
a18 food-)  detail with food3	NNUPPPPP
a18 food-)  detail(-  food-)	PNJPYPPP
a18 food-)  food()  #01	NPPPOWLP
a18 food-)  food()  #02	PPOPNVNP
a18 food-)  food()  #03	LPTPOOSP
a18 food-)  food()  #w0	MORPTRLO
a18 food-)  food()  #w1	UPPPOPLP
a18 food-)  food()  detail()	PZMPJPPP
a18 food-)  food()  detail(-	PZNPHPPP
a18 food-)  food()  food()	MYPPJPPP
a18 food-)  food()  food(-	PXPPIPPP
a18 food-)  food()  measure	PONPVPMO
a18 food-)  food()  measure(-	PSSPKPPP
a18 food-)  food()  unknown3	O]POGPOP
a18 food-)  food() and food()	OTJPRPPP
a18 food-)  food() comma detail	MOKSUPPP
a18 food-)  food() line food()	PULPPPPP
a18 food-)  food() with detail(-	PMPPTPPP
a18 food-)  food(-  food-)	OZJPOPPP
a18 food-)  food1  food()	OMXPLPPP
a18 food-)  food1  food(-	PNVPLPPP
a18 food-)  food1 comma detail	NPLXOPPP
a18 food-)  food1 with food()	NLXPNPPP
a18 food-)  food2 comma detail	NPJNZPPP
a18 food-)  food2 with food()	OJZPOPPP
a18 food-)  food3  chatter	NPOPTPPP
a18 food-)  food3  detail	OSROMPPP
a18 food-)  food3  food3	OTLPRPPP
a18 food-)  measure  chatter	XONPLPPP
a18 food-)  measure  detail	MNYNOPPP
a18 food-)  measure  energy	OPPPOPUN
a18 food-)  measure  food3	OUMPPPPP
a18 food-)  measure  measure	NOOPNOYN
a18 food-)  measure comma detail	PPKPVPPP
a18 food-)  unknown1  food()	NNLYQPPP
a18 food-)  unknown1  food(-	NNNVPPPP
a18 food-)  unknown1  food2	LPOUPPPP
a18 food-)  unknown1  food3	MPPTPPPP
a18 food-)  unknown2  food()	KRLWPPPP
a18 food-)  unknown2 with food()	OKWPPPPP
a18 food-)  unknown3  #unit	KPPPPPVO
a18 food-)  unknown3  food3	SOJPTPPP
a18 food-)  unknown3  unknown3	HUTOOPPP
a18 food-) and #01  food()	OYJPPPPP
a18 food-) and #02  chatter	TMPPPPPP
a18 food-) and #w0  food()	OWKPOPPP
a18 food-) and a  food()	OVMOOPPP
a18 food-) and a  food(-	OTOPOPPP
a18 food-) and aunit  food()	MUPPOPPP
a18 food-) and chatter  #unit	OPPPPQLT
a18 food-) and chatter  #w0	OPPPPOTO
a18 food-) and chatter  aunit	KPPPPVPP
a18 food-) and chatter  detail()	PPMPSPPP
a18 food-) and chatter  food()	KWPOQPPP
a18 food-) and detail  a	KOPPOURP
a18 food-) and food()  chatter	YPOPIPPP
a18 food-) and food()  detail	WOLPOPPP
a18 food-) and food()  food()	OFLP_PPP
a18 food-) and food()  food(-	PGOPZPPP
a18 food-) and food() with a	MPPPYKPP
a18 food-) and unknown2  food()	XNPKPPPP
a18 food-) colon #unit  food()	PLUPPPPP
a18 food-) comma #exact  food()	P^EPOPPP
a18 food-) comma #exact  food(-	PWKPOPPP
a18 food-) comma #exact  unknown3	MXMPOPPP
a18 food-) comma chatter  #0/00	OOOOPO\\I
a18 food-) comma chatter  #03	KPPPPPRT
a18 food-) comma chatter  #unit	MPOPPO\\J
a18 food-) comma chatter  #w0	SPNPPNVL
a18 food-) comma chatter  detail	LTMPTPPP
a18 food-) comma chatter  food()	NTQNPPPP
a18 food-) comma chatter with food()	PPLPUPPP
a18 food-) comma detail  food()	NOMPWPPP
a18 food-) comma detail comma detail	NOIRYPPP
a18 food-) comma detail comma food(-	PJLP[PPP
a18 food-) comma detail comma unknown1	KPOPVPPP
a18 food-) comma detail with food()	OKJP[PPP
a18 food-) comma food() and detail	WPKPOPPP
a18 food-) comma food() and food()	ORWOKPPP
a18 food-) comma food() comma measure	OOOPPUPP
a18 food-) comma food() stop #01	PPPPPKPV
a18 food-) comma food(-  food-)	OKHP_PPP
a18 food-) comma food(- and food-)	PJNPZPPP
a18 food-) comma food(- with food-)	OJLP[PPP
a18 food-) comma unknown1  chatter	KPTOSPPP
a18 food-) line #02  food()	OVKPPPPP
a18 food-) line chatter  food()	JZNOPPPP
a18 food-) line food() line food()	PMTPOPPP
a18 food-) line food(-  food-)	OLNPWPPP
a18 food-) stop #exact  food()	PWJPPPPP
a18 food-) stop #exact  food(-	PZIPNPPP
a18 food-) stop a  food()	PSMPPPPP
a18 food-) stop detail  a	LPPPPWMP
a18 food-) with #01  detail	RLSPOPPP
a18 food-) with #01  food()	OGYPPPPP
a18 food-) with #exact  detail(-	PLTPPPPP
a18 food-) with #exact  food()	PMUPPPPP
a18 food-) with #exact  unknown2	SNPPPPPP
a18 food-) with a  detail(-	OYIPPPPP
a18 food-) with a  measure(-	PTMPPPPP
a18 food-) with aunit  detail	LYMPOPPP
a18 food-) with aunit  food(-	OSPPOPPP
a18 food-) with chatter  food()	NPSOQPPP
a18 food-) with detail  food()	JUHO[PPP
a18 food-) with detail  food(-	NWLOQPPP
a18 food-) with detail  food2	KWOOOPPP
a18 food-) with detail(-  food-)	PNLPXPPP
a18 food-) with food()  detail	UMRQKPPP
a18 food-) with food()  food()	RJTPQPPP
a18 food-) with food()  food2	QPMPSPPP
a18 food-) with food() and food2	MQVPMPPP
a18 food-) with food() comma chatter	XPJPOPPP
a18 food-) with food() comma detail	LOJP[PPP
a18 food-) with food(-  food-)	QPKPUPPP
a18 food-) with measure  food(-	PTLPPPPP
a18 food-) with unknown3  food()	PPIPXPPP
a18 food-) with unknown3 with unknown3	YMJPPPPP
a18 food--  food-)  #02	OPPPNQSP
a18 food--  food-)  chatter	UPUPGPOP
a18 food--  food-)  detail	QQSRJPPP
a18 food--  food-)  detail()	NRSPNPPP
a18 food--  food-)  detail(-	PMYPKPPP
a18 food--  food-)  energy	OPOPLOYN
a18 food--  food-)  food()	PNUPNPPP
a18 food--  food-)  food(-	SSQPIPPP
a18 food--  food-)  food2	WONPMPPP
a18 food--  food-)  food3	ROUPJPPP
a18 food--  food-)  measure	MOVPHSSO
a18 food--  food-)  seller	UOOPMPPP
a18 food--  food-)  unknown1	[OMPKPOP
a18 food--  food-)  unknown2	YONPJPPP
a18 food--  food-) and aunit	JPPPOXOP
a18 food--  food-) and detail	RVOPKOPP
a18 food--  food-) and detail(-	PUOPMPPP
a18 food--  food-) comma #w0	ROOPOOTN
a18 food--  food-) comma #w1	XNOPOMOP
a18 food--  food-) comma chatter	WOHPSPPP
a18 food--  food-) comma detail(-	PUJPRPPP
a18 food--  food-) comma food()	RUPPKPPP
a18 food--  food-) comma food(-	PUQPKPPP
a18 food--  food-) comma unknown1	[POPHPPP
a18 food--  food-) comma unknown3	LYMPOPPP
a18 food--  food-) stop food(-	PZKPMPPP
a18 food--  food-) with chatter	YOKPNPPP
a18 food--  food-) with detail(-	PKWPOPPP
a18 food--  food-) with food1	PMXOLPPP
a18 food--  food--  food-)	RLWPLPPP
a18 food-- and food-- with food-)	PNYPJPPP
a18 food1  a  detail	UKPPPPPP
a18 food1  chatter  detail()	ITSPPPPP
a18 food1  chatter  food()	RLURLPPP
a18 food2  #exact  detail(-	PJVPPPPP
a18 food2  chatter  detail	UOKPRPPP
a18 food2  chatter  detail(-	WINPRPPP
a18 food2  chatter  food()	NSOPPPPP
a18 food2  detail  food()	OQMPTPPP
a18 food2  detail with food()	OKXPNPPP
a18 food2  food()  detail	TSOPKPPP
a18 food2  food()  food()	OLZPLPPP
a18 food2  measure  food()	POWPJPPP
a18 food2 and food()  chatter	KPPPUPPP
a18 food2 and food()  food()	PJNPXPPP
a18 food2 comma #02  food()	VMOPNPPP
a18 food2 with food() and food()	PLRPTPPP
a18 food3  #exact  food()	PWKPOPPP
a18 food3  chatter comma detail	KPUPQPPP
a18 food3  chatter comma food()	LOVPPPPP
a18 food3  food()  #02	RPPPOUJP
a18 food3  food()  #unit	OPPPPOTO
a18 food3  food()  food2	SONPRPPP
a18 food3  food()  measure	JPOPPQWP
a18 food3  food() comma food()	OJSPTPPP
a18 food3  food() with food()	OLVPPPPP
a18 food3  food1  food()	PYPPHPPP
a18 food3  food3  #02	NPOPMWNP
a18 food3  food3  food3	SKLPWPPP
a18 food3  measure()  food()	PNWPKPPP
a18 food3  unknown3  food(-	PWOPJPPP
a18 food3 and food()  food()	PHOPYPPP
a18 measure  #03  food(-	PMOPTPPP
a18 measure  chatter  #unit	UPPPPPLO
a18 measure  chatter  food()	TLLRRPPP
a18 measure  chatter with food(-	PMUPOPPP
a18 measure  detail  detail	NOUMQPPP
a18 measure  food()  chatter	TOPPLPPP
a18 measure  food()  food(-	PVOPKPPP
a18 measure  food() comma detail	VPRPIPPP
a18 measure  food() with detail	OOYPJPPP
a18 measure  food() with food()	NN\\PHPPP
a18 measure  food(-  food-)	ONLPXPPP
a18 measure  food(- with food-)	NONPWPOP
a18 measure  food3 with food()	PMVPNPPP
a18 measure  measure()  detail	NXJPPPPP
a18 measure  unknown3  food()	PNTPNPPP
a18 measure comma chatter  #unit	MPPPPPVN
a18 measure(-  food-)  #exact	PPPPOLVO
a18 measure(-  food-)  detail	NPTPNPPP
a18 measure(-  food-)  food2	ROLPTPPP
a18 measure(-  food-)  measure	OOOPIRXP
a18 measure(-  food-) with food(-	PSNPOPPP
a18 measure--  food-) comma food(-	PQPPOPPP
a18 measure--  food-) with food()	PFUPUPPP
a18 milk(-  milk-)  food()	OMMPWPPP
a18 seller  #unit  detail	MNVPOPPP
a18 seller  detail  detail	PLMPWPPP
a18 seller  food()  chatter	LOWPNPPP
a18 seller  food()  food()	OGSPWPPP
a18 seller  food()  food3	OKNPXPPP
a18 seller  food()  measure	QORPKPTP
a18 seller  food()  unknown1	KPVPOPPP
a18 seller  food()  unknown2	NOPPSPPP
a18 seller  food() and food()	OLOPVPPP
a18 seller  food3  food(-	PUPPKPPP
a18 seller(-  food-)  food()	NMVPOPPP
a18 seller(-  food--  food-)	OKKP[PPP
a18 unknown1  a  food()	WJPPPPPP
a18 unknown1  asize  #w1	SPPPPPNP
a18 unknown1  chatter  a	XPPPPIPP
a18 unknown1  chatter  aunit	RPPPPNPP
a18 unknown1  chatter  food()	TINVPPPP
a18 unknown1  chatter  food(-	SMQPOPPP
a18 unknown1  chatter  measure	XPPPNKQO
a18 unknown1  chatter comma food()	VKPPPPPP
a18 unknown1  food()  unknown3	NOOOUPPP
a18 unknown1  food() and food()	OINXRPPP
a18 unknown1  unknown1  food()	VPOKPPPP
a18 unknown1  unknown3  food()	KMOWSPPP
a18 unknown1 comma #02  unknown3	VJPPPPPP
a18 unknown2  #exact  food(-	VJPPPPPP
a18 unknown2  #unit  food2	LTPPPPPP
a18 unknown2  a  food()	VLNPPPPP
a18 unknown2  chatter  #03	TPPPPMPP
a18 unknown2  chatter  #w2	UPPPPMOP
a18 unknown2  chatter  detail	ZLLPOPPP
a18 unknown2  chatter  food()	RHRSQPPP
a18 unknown2  chatter  food(-	RKTPOPPP
a18 unknown2  chatter  measure	UPPPPOLP
a18 unknown2  chatter with food()	MSPPPPPP
a18 unknown2  food()  measure	POPPXMLP
a18 unknown2  food() comma detail	SORPLPPP
a18 unknown3  #04  food()	JVPPPPPP
a18 unknown3  #exact  detail(-	PWMPMPPP
a18 unknown3  #unit  food()	NJXPPPPP
a18 unknown3  chatter  #03	UOPPPMPP
a18 unknown3  chatter  detail	HXPPPPPP
a18 unknown3  chatter  food()	RKJYQPPP
a18 unknown3  chatter with food()	MWMPPPPP
a18 unknown3  food()  #02	PPPPPLUP
a18 unknown3  food()  #w1	SPTPOOLP
a18 unknown3  food()  #w2	OONPOPVP
a18 unknown3  food()  chatter	UPPPLPPP
a18 unknown3  food()  detail	QQVQHPPP
a18 unknown3  food()  food()	MRVPLPPP
a18 unknown3  food() with food()	NTRPMPPP
a18 unknown3  food(-  food-)	ROXPHPPP
a18 unknown3  food3  unknown3	NMOPVPPP
a18 unknown3  measure  food()	TJNTQPPP
a18 unknown3  unknown1 with food()	VNMOPPPP
a18 unknown3  unknown3  food()	TKFP\\PPP
a19  #0.02  food() ^ ^	KMPPPXPP
a19  #0.02  food3  food3	LOPPOOPW
a19  #0/00  chatter  chatter	YMOPPMNP
a19  #0/00  food() ^ ^	ONOPNZMP
a19  #01  chatter ^ ^	UPPPORLP
a19  #01  detail  food()	NOPPPWLP
a19  #01  detail(-  food--	OPPPPTNP
a19  #01  food()  #unit	SPPPPQMP
a19  #01  food()  detail(-	PPPPPKVP
a19  #01  food()  unknown3	PPPPPTMP
a19  #01  food(-  food-)	RNOOPTOO
a19  #01  food(-  food--	KOPPOSTP
a19  #01  unknown2  food()	OPPPNVMP
a19  #01 stop food(-  food-)	TOPPPMPP
a19  #02  chatter  #03	NPPPPMVP
a19  #02  chatter  #04	MPPPPPTP
a19  #02  chatter  #05	XPPPNOKP
a19  #02  chatter  chatter	UOPPOOOP
a19  #02  chatter  food(-	OPPPTSJP
a19  #02  chatter  unknown2	WOPPOISP
a19  #02  chatter ^ ^	UPUPONKP
a19  #02  detail(-  food-)	POPPNRRP
a19  #02  detail(-  food--	OPPPPTNP
a19  #02  food()  #exact	PNPPNOUP
a19  #02  food()  #unit	NOPPONWP
a19  #02  food()  a	OPPPPULP
a19  #02  food()  food()	LOPPNVRP
a19  #02  food()  food(-	NUPPORMP
a19  #02  food() ^ ^	OOOPOUPP
a19  #02  food() and a	JOPPTTNP
a19  #02  food() and aunit	KPPPPXMP
a19  #02  food() and food()	KOPPPVPP
a19  #02  food() comma #exact	NPPPNMWP
a19  #02  food() with food()	LOPPP[KP
a19  #02  food(-  detail--	PVPPPJPP
a19  #02  food2  food()	KOOPPWPP
a19  #02  food2  food(-	O[PPPGPP
a19  #02  food2  unknown3	LOPPPVPP
a19  #02  food3  chatter	VOPPPPLP
a19  #02  food3  food()	LTPPOPQP
a19  #02  food3  food(-	MOPPSTLP
a19  #02  food3  food3	OOPPPLRT
a19  #02  food3  unknown1	WPPPOKOP
a19  #02  unknown1  chatter	VPPPPNMP
a19  #02  unknown3  food()	HOVPPTPP
a19  #02  unknown3  food(-	WPPPPIPP
a19  #02  unknown3  unknown2	TPPPPMOP
a19  #02  unknown3 ^ ^	KPTPOVMP
a19  #02 stop food() ^ ^	VPPPONMP
a19  #02 with food() ^ ^	OPPPONUO
a19  #03  chatter  chatter	XPPPOJPP
a19  #03  chatter  unknown2	TNPPPNPP
a19  #03  detail  food()	NNPPOUPP
a19  #03  food()  #unit	NPPPONUP
a19  #03  food()  food()	NNPPNUQP
a19  #03  food()  measure	OOPPOWLP
a19  #03  food(-  food-)	OPOOQRQO
a19  #03  food(-  food--	LMPPPXPP
a19  #03  food3  food()	LNPPPVPP
a19  #03  unknown3  chatter	OUPPPNNP
a19  #03  unknown3  unknown2	XLPPPLPP
a19  #04  chatter  chatter	VLOPPOPP
a19  #04  chatter  detail(-	OSPPPNPP
a19  #04  chatter  food()	MOPPPVPP
a19  #04  chatter  food2	JSOPVOOP
a19  #04  detail() ^ ^	NOOPXONP
a19  #04  food() ^ ^	LLSPNYOP
a19  #04  food2  food()	LVPPPNPP
a19  #04  food3  chatter	WMPPPNOP
a19  #04  food3  unknown1	TOPPOOPP
a19  #04  unknown3  chatter	WNOPONOO
a19  #04  unknown3 ^ ^	TOOPNSNP
a19  #05  chatter  chatter	WOOPMPOO
a19  #05  food()  #05	MOPPNPVP
a19  #05  food() ^ ^	UMOPOROO
a19  #05  unknown1  chatter	SOPPPPPN
a19  #05  unknown3  #05	LOPPOWPP
a19  #05  unknown3  chatter	XNOPPNOO
a19  #05  unknown3  unknown2	ZLOPPLPO
a19  #05  unknown3 ^ ^	LPOPNSOV
a19  #exact  chatter  #exact	VPPPPPKP
a19  #exact  chatter  chatter	VPPPPKPP
a19  #exact  chatter  detail	JOPPPWQP
a19  #exact  chatter  unknown1	OPPPOOUN
a19  #exact  chatter ^ ^	LPPPOPRS
a19  #exact  detail  #exact	ZPPPMOJP
a19  #exact  detail  detail	KPPPOURP
a19  #exact  detail  energy	VPPPPJPP
a19  #exact  detail  food()	KPPPWSLP
a19  #exact  detail  food(-	KPPPUTLP
a19  #exact  detail  food2	HPPPPZOO
a19  #exact  detail  food3	HPPPPZOO
a19  #exact  food()  #unit	OPPPPKWP
a19  #exact  food()  chatter	JOPPPYNP
a19  #exact  food()  detail	OPPPPXIP
a19  #exact  food()  food2	JPPPPWPP
a19  #exact  food()  unknown2	UPPPPIRP
a19  #exact  food() ^ ^	OOPPTTLO
a19  #exact  measure  detail	MPPPPTPP
a19  #exact  measure  food()	JPPPPRUP
a19  #exact  seller  food()	PPPPPUKP
a19  #unit  #exact ^ ^	NOOPONWP
a19  #unit  #unit  food()	OPPPPMUP
a19  #unit  chatter  chatter	LONPOPYO
a19  #unit  chatter  food()	MMPPPUQP
a19  #unit  detail  detail	OOVPPQLP
a19  #unit  detail(-  food-)	NPOPOSPO
a19  #unit  food()  #exact	OOPPOMWP
a19  #unit  food()  #unit	NNOPOQVO
a19  #unit  food()  chatter	VOPPPLOP
a19  #unit  food()  food(-	PPPPPUMP
a19  #unit  food()  measure	TNPPPLQP
a19  #unit  food()  unknown1	OOPPPUNP
a19  #unit  food() ^ ^	NOPPOUPO
a19  #unit  food() and #unit	MNPPPVOP
a19  #unit  food() and a	NTPPPSKP
a19  #unit  food() and food()	OOOPPWLP
a19  #unit  food() comma chatter	OMPPPTPP
a19  #unit  food() comma food()	LOPPPWNP
a19  #unit  food(- with food-)	OPPPPVKP
a19  #unit  food2  food(-	OVPPPJPP
a19  #unit  food2  food2	MOOPOXNO
a19  #unit  unknown1  food()	PPOPOIZN
a19  #unit  unknown3  food()	TNPPPIWP
a19  #unit and food() ^ ^	PPPPPMTP
a19  #w0  chatter stop #w0	OPOPPNMW
a19  #w0  detail(-  food-)	MOPPVTMO
a19  #w0  food()  detail	PUPPPISP
a19  #w0  food()  food()	OOJPPZOO
a19  #w0  food() ^ ^	TNSONSLO
a19  #w0  food() with food(-	OLPPPVPO
a19  #w0  food(-  food-)	LSOPOVOO
a19  #w0  food(-  food--	NOPPPSQP
a19  #w0  food1  food()	MNPPPVPP
a19  #w0  unknown3  food()	MMOPPTTP
a19  #w0 with chatter  chatter	PPOPPPNS
a19  #w0 with food() ^ ^	OPOPONWO
a19  #w1  chatter  chatter	ZPPPOJMP
a19  #w1  chatter ^ ^	WPPPPPJP
a19  #w1  detail(-  food-)	MOPPPXMP
a19  #w1  food()  chatter	LOPPPUPP
a19  #w1  food() comma chatter	LPPPPUPP
a19  #w1  unknown1  #unit	MPPPPTPP
a19  #w1  unknown3  food()	NPUPOUJP
a19  #w2  detail(-  food-)	NLPPPWOP
a19  #w2  energy  chatter	MOPPPMPX
a19  #w2  food() and aunit	JOPPPXPP
a19  #w2  food() with a	SOPPPNPP
a19  #w2  food() with aunit	JOPPPYOP
a19  #w2  food(-  chatter--	ONOPOVPP
a19  #w2  unknown1  food()	PTPPPMPP
a19  #w2  unknown2  food2	MMPPPWOP
a19  #w2  unknown3  food()	OSUPSJMO
a19  #w3  chatter  chatter	QOOOPUNO
a19  #w3  detail(-  food-)	MNPPPWOP
a19  #w3  food() ^ ^	TLPPRPOP
a19  #w3  unknown3 ^ ^	MOOPNPXP
a19  a  chatter  chatter	PPPPQMSP
a19  a  chatter  food()	UPPPPMPP
a19  a  chatter  measure	EPPPPVUP
a19  a  chatter  measure()	HPPPPXPP
a19  a  chatter  unknown1	XPPPPHPP
a19  a  chatter(-  food-)	POPPPQPP
a19  a  detail  #w2	KPPPPUPP
a19  a  detail  chatter	WPPPPIPP
a19  a  detail  detail(-	HPPPPYPP
a19  a  detail  unknown2	WPPPPIPP
a19  a  food()  #02	LPPPPUPP
a19  a  food()  #04	LPPPPUPP
a19  a  food()  food()	LVPPPMPP
a19  a  food()  food1	VPPPPJPP
a19  a  food()  food2	TPPPPLPP
a19  a  food()  measure	GPPPPZPP
a19  a  food()  unknown1	XPPPPHPP
a19  a  food()  unknown2	XPPPPIPP
a19  a  food() and #w2	KPPPPUPP
a19  a  food() and a	LPPPOVPP
a19  a  food() comma unknown1	VPPPPJPP
a19  a  food() with a	GPPPPZOP
a19  a  food() with chatter	SPPPPMPP
a19  a  food() with detail(-	JPPPPWOP
a19  a  food(- and food--	IPPPPWPP
a19  a  food2  food(-	JPPPPVPP
a19  a  unknown1  food()	IPPPPWPP
a19  a  unknown1  measure	TPPPPLPP
a19  a  unknown2  measure()	KPPPPUPP
a19  a  unknown2  unknown2	XPPPPHPP
a19  a with food() ^ ^	NOPPQLWP
a19  asize  detail(-  food-)	NOPPPTPP
a19  asize  food()  chatter	MNPPPVPP
a19  aunit  detail  food(-	HPPPPYOP
a19  aunit  food()  food()	NUPPPMPP
a19  aunit  food() ^ ^	POPPPTMP
a19  aunit  food() and chatter	IPPPPXOP
a19  aunit  food() comma food()	MPPPPTOP
a19  aunit  food() with #unit	KPPPPVPP
a19  aunit  food() with aunit	JPPPPVPP
a19  aunit  unknown2  food(-	MPPPPTPP
a19  chatter  #04 ^ ^	XOOPJPPP
a19  chatter  chatter  #exact	\`JOPHOPP
a19  chatter  chatter  #w2	MOPPUPPP
a19  chatter  chatter  aunit	VMPPOPPP
a19  chatter  chatter  chatter	SRPOOOOP
a19  chatter  chatter  detail	WQOPIPPP
a19  chatter  chatter  detail(-	LVPPOPPP
a19  chatter  chatter  energy	TMPPPPPP
a19  chatter  chatter  food2	WMNPNPPP
a19  chatter  chatter  unknown1	SMUPLPPP
a19  chatter  chatter  unknown2	VMOPNPPP
a19  chatter  chatter ^ ^	SRSOKOOO
a19  chatter  detail  chatter	ZKNOOPPP
a19  chatter  detail  food(-	MSOPQPPP
a19  chatter  detail(-  detail--	LUPPPPPP
a19  chatter  food()  #01	NVOPMPPP
a19  chatter  food()  #02	JUPPQPPP
a19  chatter  food()  food2	YMOPLPPP
a19  chatter  food()  unknown2	WKPPNPPP
a19  chatter  food() and food()	]HOOMPPP
a19  chatter  food() with a	LTPPPPPP
a19  chatter  food(-  food--	LSPPRPPP
a19  chatter  food(- and food-)	OQPPPPPP
a19  chatter  food1  chatter	RKOPTPPP
a19  chatter  food1  food(-	LTPPPPPP
a19  chatter  food2  chatter	ZLOMNPPP
a19  chatter  food2  food()	VJOPQPPP
a19  chatter  food2  food(-	IWPPPPPP
a19  chatter  food2 ^ ^	SOOPPPPP
a19  chatter  food3  chatter	[LOPLPPP
a19  chatter  measure()  food()	RNPPPPPP
a19  chatter  seller ^ ^	YOOPIPPP
a19  chatter  unknown1  chatter	SNOPPPPP
a19  chatter  unknown2  chatter	VIPPRPPP
a19  chatter  unknown2  food()	WIPPPPPP
a19  chatter  unknown3  chatter	YIPPNPPP
a19  chatter  unknown3 ^ ^	RROPMPPP
a19  chatter comma food()  food()	IPUPRPPP
a19  chatter with #exact  food(-	TOOPNPPP
a19  chatter with detail(-  food-)	WOOPLPPP
a19  chatter with food()  detail	RPOPOPPP
a19  chatter with food()  food()	WONPLPPP
a19  chatter with food() and food()	SONPPPPP
a19  chatter()  chatter  energy	TNPPPOPP
a19  chatter()  food()  #unit	H_PPPJPP
a19  chatter()  food()  measure	OVOPNOOP
a19  chatter(-  food-)  #exact	MQVPMOPP
a19  chatter(-  food-) and chatter	TKTOOPPO
a19  chatter(-  food-) with food()	C[PPSOPP
a19  chatter(-  food-) with food(-	IVNPTOPP
a19  chatter(-  food--  food-)	K[QOMNOO
a19  chatter--  food-) with food()	OPIPYPOP
a19  detail  #01  food()	LPNPVPPP
a19  detail  #02  food3	VOMPOPPP
a19  detail  #03  food3	VOMPNPPP
a19  detail  #04  food()	TLPPPPPP
a19  detail  #exact  chatter	ULPPPPPP
a19  detail  #exact  detail	OOXPJPPP
a19  detail  #exact  food(-	RKTPOPPP
a19  detail  #exact ^ ^	QNVPKPPP
a19  detail  #unit ^ ^	WNOPLPPP
a19  detail  #w1 ^ ^	WOMPNPPP
a19  detail  a  food(-	UKPPPPPP
a19  detail  chatter  a	ULPPPPPP
a19  detail  chatter  chatter	SKSOQPPP
a19  detail  chatter  food()	LTQOQPPP
a19  detail  chatter  food2	KVOPPPPP
a19  detail  chatter  unknown2	RMNPTPPP
a19  detail  chatter  unknown3	NQVPKPPP
a19  detail  chatter with food()	WMNPNPPP
a19  detail  detail  #exact	ONVPMPPP
a19  detail  detail  chatter	SPTPJPPP
a19  detail  detail(-  food-)	QSLPQPPP
a19  detail  food()  #01	NTKPSPPP
a19  detail  food()  #02	NUMPQPPP
a19  detail  food()  #03	JWPPPPPP
a19  detail  food()  #unit	JZOPOPPP
a19  detail  food()  detail	KSRPQPPP
a19  detail  food()  energy	KQNPVPPP
a19  detail  food()  food()	MVOOQOPP
a19  detail  food()  food(-	NZLOMPPP
a19  detail  food()  food2	ITOPTPPP
a19  detail  food()  unknown1	NTLPSPPP
a19  detail  food()  unknown2	TJSPPPPP
a19  detail  food() ^ ^	ORPOROOO
a19  detail  food() and #unit	ULPPPPPP
a19  detail  food() comma aunit	VMMPPPPP
a19  detail  food() comma chatter	FYOPQPPP
a19  detail  food() comma detail	ITLPXPPP
a19  detail  food() comma food()	NLUPRPPP
a19  detail  food() comma measure	POWPJPPP
a19  detail  food() comma unknown1	KUSPNPPP
a19  detail  food() with chatter	KYMPOPPP
a19  detail  food() with detail	UKPPPPPP
a19  detail  food() with food2	NOVPLPPP
a19  detail  food1  food()	JUNPSPPP
a19  detail  food2  food()	ISOPUPPP
a19  detail  food2  food(-	HXPPPPPP
a19  detail  food2  unknown2	XIPPPPPP
a19  detail  food2 ^ ^	PXKPNPPP
a19  detail  food3  food()	LUPPPPPP
a19  detail  food3 comma detail	LUPPPPPP
a19  detail  measure ^ ^	MPOWNPPP
a19  detail  unknown1  detail	PLUOPPPP
a19  detail  unknown1  unknown1	UKPPPPPP
a19  detail  unknown1 ^ ^	YOKPNPPP
a19  detail  unknown2 with a	SMPPPPPP
a19  detail  unknown3  chatter	VJQPPPPP
a19  detail  unknown3  detail(-	LRMPVPPP
a19  detail  unknown3  measure	OOVPLPPP
a19  detail comma detail  food()	SLPPRPPP
a19  detail comma detail(-  food-)	LPLTTPPP
a19  detail comma unknown1  food()	UPNPMPPP
a19  detail line food(-  food-)	LMXPPPPP
a19  detail with detail  food()	XOMPMPPP
a19  detail with detail(-  food-)	[NLPLPPP
a19  detail with food()  food()	WOMPNPPP
a19  detail with food() ^ ^	MNWPOPPP
a19  detail with food() and food()	[NIPNPPP
a19  detail with food() and food3	VPKPOPPP
a19  detail with food() comma food()	VNKPQPPP
a19  detail with food(-  food-)	UNTOJPPP
a19  detail()  detail  food()	TPOPOOPO
a19  detail()  food()  food()	QPVPKPPP
a19  detail()  food()  food(-	PWMPLPPP
a19  detail()  food() ^ ^	FXUPOOOP
a19  detail()  food() comma chatter	MUPPPOPP
a19  detail()  measure  food()	WMOOOOOO
a19  detail(-  chatter--  food-)	ORRPMPPP
a19  detail(-  detail--  food-)	NQMPUPPP
a19  detail(-  food-)  #01	PXMPKPPP
a19  detail(-  food-)  #unit	NURPLPPP
a19  detail(-  food-)  chatter	WOUOJOOO
a19  detail(-  food-)  chatter(-	PRRPLPPP
a19  detail(-  food-)  food(-	QURPJOPP
a19  detail(-  food-)  food2	WHRPOPPP
a19  detail(-  food-)  unknown1	TIOPSPPP
a19  detail(-  food-) and #exact	OMUPOPPP
a19  detail(-  food-) and detail(-	OVLOPPPP
a19  detail(-  food-) and food()	KTVONOPP
a19  detail(-  food-) comma #unit	KXOPPPPP
a19  detail(-  food-) comma food()	LLWPSPPP
a19  detail(-  food-) with #unit	NSPPPPPP
a19  detail(-  food-) with aunit	OYOPKNPP
a19  detail(-  food-) with chatter	PTOPNPPP
a19  detail(-  food--  food-)	PWKOSNOO
a19  detail(- and food--  food-)	OVQPLPPP
a19  energy  chatter  chatter	LNPPPMP[
a19  energy  chatter ^ ^	MNPPONM[
a19  energy  food() ^ ^	PNPPQWOL
a19  energy  food(-  food-)	OOOPVNLS
a19  food()  #0.003 ^ ^	PLOPVPPP
a19  food()  #01  food()	NSRPLPPP
a19  food()  #02  food()	KUPRNPPP
a19  food()  #02  food(-	MVKPQPPP
a19  food()  #exact  detail	NMYPLPPP
a19  food()  #exact  detail(-	NYJPOPPP
a19  food()  #exact ^ ^	NXKPQPPP
a19  food()  #exact comma food()	PMLPWPPP
a19  food()  #unit  chatter	JUSPNPPP
a19  food()  #unit  food()	MXNPNPPP
a19  food()  #unit  food(-	QTNPNPPP
a19  food()  #unit  unknown1	OQKPUPPP
a19  food()  #unit ^ ^	NUNPQOPP
a19  food()  #w0  food()	OTPPNPPP
a19  food()  #w0 ^ ^	PMSPQPPP
a19  food()  chatter  #0/00	ONNPUPPP
a19  food()  chatter  #03	MRQPPPPP
a19  food()  chatter  #w0	JTQPQPPP
a19  food()  chatter  food()	IXQOPPPP
a19  food()  chatter  measure	UKPPQPPP
a19  food()  chatter  unknown1	XHPPQPPP
a19  food()  chatter  unknown2	WJIPVPPP
a19  food()  chatter  unknown3	SLQOQPPP
a19  food()  chatter comma unknown1	XHPPPPPP
a19  food()  chatter stop a	VKPPPPPP
a19  food()  chatter stop chatter	XHPPPPPP
a19  food()  chatter with chatter	UNOPNPPP
a19  food()  chatter with detail(-	PSMPPPPP
a19  food()  chatter with food()	FRTOVPPP
a19  food()  chatter(-  food-)	LVRPMPPP
a19  food()  detail  food()	OTQPLPPP
a19  food()  detail  food2	UKPPQPPP
a19  food()  detail  measure	PINPYPPP
a19  food()  detail ^ ^	NNLRVPPP
a19  food()  detail with food()	JNVPSPPP
a19  food()  detail(-  food-)	NYOOLPPP
a19  food()  energy ^ ^	XFOPRPPP
a19  food()  food()  #02	NUOPNPPP
a19  food()  food()  #w0	OPUPKPPP
a19  food()  food()  detail	KRTPPPPP
a19  food()  food()  food()	MPVOOPOP
a19  food()  food()  food2	NPUPMPPP
a19  food()  food()  food3	QJ[PKPPP
a19  food()  food()  measure	QPLPTPPP
a19  food()  food() and food()	KOZOLPPP
a19  food()  food() comma #exact	MRRPOPPP
a19  food()  food() comma food()	MXGPTPPP
a19  food()  food() comma food(-	OPMPTPPP
a19  food()  food() with #unit	KWMPPPPP
a19  food()  food() with aunit	IXNPRPPP
a19  food()  food() with food()	MOOOUPPP
a19  food()  food() with food1	TLPPPPPP
a19  food()  food() with unknown1	VJPPPPPP
a19  food()  food() with unknown3	OPHPYPPP
a19  food()  food(-  food-)	UQOONOOO
a19  food()  food1  chatter	TJSPOPPP
a19  food()  food1  unknown2	XHPPPPPP
a19  food()  food1 ^ ^	TJKPWPPP
a19  food()  food2  chatter	YERPQPPP
a19  food()  food2  food()	NQRPPPPP
a19  food()  food2 ^ ^	SJOPUPPP
a19  food()  food2 comma food()	UKOPPPPP
a19  food()  food3  food()	LURPMPPP
a19  food()  food3 and a	KUPPPPPP
a19  food()  food3 and food()	KUPPPPPP
a19  food()  measure  #01	OLNPWPPP
a19  food()  measure  #02	UJSPNPPP
a19  food()  measure  detail(-	PWOPKPPP
a19  food()  measure  food()	NXPPJPPP
a19  food()  measure with food()	MQPPSPPP
a19  food()  measure() comma chatter	KUPPPPPP
a19  food()  unknown1  a	JVPPPPPP
a19  food()  unknown1  chatter	TNQNOPPP
a19  food()  unknown1  food()	KPMSUPPP
a19  food()  unknown1 ^ ^	RMNUNPPP
a19  food()  unknown2  chatter	ROOPPPPP
a19  food()  unknown2  detail	NVMPPPPP
a19  food()  unknown2  food(-	ZGPPPPPP
a19  food()  unknown2  unknown1	YGPPPPPP
a19  food()  unknown2  unknown2	[EPPPPPP
a19  food()  unknown2 ^ ^	ZMOMMPPP
a19  food()  unknown2 with #unit	KUPPPPPP
a19  food()  unknown2 with food()	GYPPPPPP
a19  food()  unknown3  #02	JXNPPPPP
a19  food()  unknown3  #unit	RJLPWPPP
a19  food()  unknown3  chatter	VLRPMPPP
a19  food()  unknown3  detail(-	OVOPLPPP
a19  food()  unknown3  food()	KRSPQPPP
a19  food()  unknown3  measure()	NVNPNPPP
a19  food()  unknown3  unknown1	UKPPPPPP
a19  food()  unknown3 with chatter	VJPPPPPP
a19  food() and #exact  detail(-	PTMPPPPP
a19  food() and #unit  food()	NQPPSPPP
a19  food() and aunit  detail(-	OTKPRPPP
a19  food() and aunit  food(-	MULPTPPP
a19  food() and chatter  a	WIPPPPPP
a19  food() and chatter  food()	IXNPRPPP
a19  food() and detail  a	PTLPPPPP
a19  food() and detail  food()	OMQPTPPP
a19  food() and food()  food()	JQKP[PPP
a19  food() and food() with chatter	VJQPPPPP
a19  food() and food3  food()	OQUPKPPP
a19  food() and food3 ^ ^	OJPPVPPP
a19  food() colon chatter  chatter	VJPPPPPP
a19  food() colon food()  food()	NNNPVPPP
a19  food() colon food() comma food()	HWOPSPPP
a19  food() comma #02  food(-	XGQPPPPP
a19  food() comma #exact  detail(-	PULPPPPP
a19  food() comma #exact  food(-	PULPOPPP
a19  food() comma #unit  food()	PRTPLOPP
a19  food() comma #unit  food(-	UNMPPPPP
a19  food() comma #w0 ^ ^	POTPLPPP
a19  food() comma a  food(-	VIORPPPP
a19  food() comma chatter ^ ^	PORPOPPP
a19  food() comma detail  food()	QNKPWPPP
a19  food() comma food() ^ ^	RQHPVPPP
a19  food() comma food() and a	LPUOPPPP
a19  food() comma food() and food()	NOXPLPPP
a19  food() comma food() colon food()	PPMPSPPP
a19  food() comma food() comma food()	NLYOPOPP
a19  food() comma food() with measure	PPUPKPPP
a19  food() comma food(-  food-)	NRNPSPPP
a19  food() comma unknown1  chatter	RPUNKPPP
a19  food() line #exact  food(-	OVIPRPPP
a19  food() stop aunit  food()	SMQPOPPP
a19  food() stop chatter  chatter	LVPOPPPP
a19  food() stop chatter  food(-	WIPPPPPP
a19  food() stop chatter  unknown1	WLOOPPPP
a19  food() stop food(-  food-)	UMOPPPPP
a19  food() with #02  food()	JTOPSPPP
a19  food() with #unit  food()	JPSPTPPP
a19  food() with a  food()	LNVPPPPP
a19  food() with chatter  chatter	UMPOPPPP
a19  food() with chatter  food()	KUPPQPPP
a19  food() with detail  food()	WOKPPPPP
a19  food() with detail(-  food-)	KQSORPPP
a19  food() with food()  food()	KOUPQPPP
a19  food() with food()  unknown3	PPVPKPPP
a19  food() with food() and a	KUOPQPPP
a19  food() with food() comma food()	NPLRUPPP
a19  food() with unknown3 ^ ^	PMTPPPPP
a19  food(-  food-)  #01	OWLPOPPP
a19  food(-  food-)  #unit	QUIPROPP
a19  food(-  food-)  #w2	PTPPLPPP
a19  food(-  food-)  chatter	SRMOROOO
a19  food(-  food-)  detail	RRSPJPPP
a19  food(-  food-)  detail(-	RVQPHPPP
a19  food(-  food-)  food()	MPXONOOO
a19  food(-  food-)  food(-	OTQPNOOP
a19  food(-  food-)  food2	VHSPPPPP
a19  food(-  food-)  food3	OZPPGPPP
a19  food(-  food-)  unknown2	ZINPPPPP
a19  food(-  food-)  unknown3	OSTPIPPP
a19  food(-  food-) and #w1	MUNPPPPP
a19  food(-  food-) and a	MSNPSPPP
a19  food(-  food-) comma #exact	OQLPUPPP
a19  food(-  food-) comma food()	MKXPQPPP
a19  food(-  food-) line food()	OQLPUPPP
a19  food(-  food-) with a	NNQPTPPP
a19  food(-  food-) with food()	JRGO_OPP
a19  food(-  food-) with food2	ONMPUPPP
a19  food(- and food-)  food(-	LUPPPPPP
a19  food(- and food-) ^ ^	OQSPNPPP
a19  food-)  #exact comma food(-	PJOPWPPP
a19  food-)  #unit  food()	PMNPUPPP
a19  food-)  #unit ^ ^	JTOPTPPP
a19  food-)  chatter  chatter	QKUOSOOO
a19  food-)  chatter  food()	RLJPYPPP
a19  food-)  chatter  food3	PMLPWPPP
a19  food-)  chatter  unknown2	PONPTPPP
a19  food-)  chatter  unknown3	QMKPYPPP
a19  food-)  chatter with food()	OMLPYPPP
a19  food-)  detail  measure	PPRPOPPP
a19  food-)  detail ^ ^	OKNPYPPP
a19  food-)  detail(-  food-)	PSPPNPPP
a19  food-)  detail(-  food--	PTPPLPPP
a19  food-)  energy ^ ^	NOMPVPPP
a19  food-)  food()  #03	PUPPLPPP
a19  food-)  food()  #exact	PPUPLPPP
a19  food-)  food()  detail(-	PLLPXPPP
a19  food-)  food()  food2	PNJPXPPP
a19  food-)  food()  food3	PJLPZPPP
a19  food-)  food()  unknown3	PIMP[PPP
a19  food-)  food() and food()	PMKPYPPP
a19  food-)  measure ^ ^	OJLP[PPP
a19  food-)  unknown3 ^ ^	PHMP[PPP
a19  food-) and a  food(-	PJNPYPPP
a19  food-) and detail  food(-	PLOPTPPP
a19  food-) and food(-  food-)	PIOPYPPP
a19  food-) comma chatter ^ ^	PPVPJPPP
a19  food-) with detail(-  food-)	PMJPZPPP
a19  food-) with food(-  food-)	PMLPXPPP
a19  food--  food-)  chatter	RLKPYOOP
a19  food--  food-)  food()	OKKP[PPP
a19  food--  food-) and food(-	POUPLPPP
a19  food--  food-) with food()	OLKP\\POP
a19  food--  food--  food-)	OMNOXOOO
a19  food1  chatter  chatter	XMOOOOOO
a19  food1  chatter  detail()	UNPPNPPP
a19  food1  detail(-  food-)	IWPPQOPP
a19  food1  food()  food()	NRXPJOPP
a19  food1  food()  unknown3	UMPOPOPP
a19  food1  food() ^ ^	QQMPRPOP
a19  food1  food(-  food-)	JVNPTOPP
a19  food1  food2  food()	LVPPPPPP
a19  food1  food2 ^ ^	NWMPOPPP
a19  food1 with chatter  chatter	TNPPOOPP
a19  food1 with food()  food()	WPPPIPPP
a19  food2  #exact  detail(-	PNOPSPPP
a19  food2  #unit  food()	NVLPPPPP
a19  food2  chatter  chatter	QNNPSPPP
a19  food2  chatter  detail	ORPPPPPP
a19  food2  chatter ^ ^	MN[OLPPP
a19  food2  detail()  chatter	LXOPMPPP
a19  food2  food()  #exact	NSPPPPPP
a19  food2  food()  #unit	LROPTPPP
a19  food2  food()  chatter	POQPQPPP
a19  food2  food()  food()	MRZPIPPP
a19  food2  food()  food2	KVQPOPPP
a19  food2  food()  measure	MVPPMPPP
a19  food2  food()  unknown1	OKWPPPPP
a19  food2  food() comma chatter	LRTPOPPP
a19  food2  food() with aunit	JVPPPPPP
a19  food2  food() with food()	IXPPOPPP
a19  food2  food2  food()	JVNPSPPP
a19  food2  food3  food(-	GYPPPPPP
a19  food2  measure ^ ^	KRNPUPPP
a19  food2  unknown2  chatter	WJPPPPPP
a19  food2  unknown2  food()	UKPPPPPP
a19  food2  unknown2 ^ ^	HTOPUPPP
a19  food2  unknown3 ^ ^	\\JOPLPPP
a19  food2 and food()  food()	KUOPQOPP
a19  food2 colon food() comma food()	UOOPMPPP
a19  food2 with chatter  food2	VJPPPPPP
a19  food3  #01  food(-	ONOPUPPP
a19  food3  #02  food()	MMMPZPPP
a19  food3  #exact ^ ^	MKQPWPPP
a19  food3  chatter  #unit	KTRPOPPP
a19  food3  chatter  food()	KTOPSPPP
a19  food3  chatter  food3	QTMPNPPP
a19  food3  chatter comma food()	ZOJPNPPP
a19  food3  chatter with food()	RNTPMPPP
a19  food3  detail  food()	NXMPOPOP
a19  food3  detail ^ ^	XLLPPPPP
a19  food3  detail(-  food-)	MSSPNOPP
a19  food3  food()  detail(-	OUNPNPPP
a19  food3  food()  food()	JUTPOOPP
a19  food3  food()  food2	XKOPNPPP
a19  food3  food() with food()	ISRPUOPP
a19  food3  food1  food()	PWNPLPPP
a19  food3  food2  food2	OOUPMPPP
a19  food3  food3  food()	HVVPMPPP
a19  food3  food3 ^ ^	OVOPKPPP
a19  food3  unknown2  chatter	VJPPPPPP
a19  food3 and chatter  chatter	TLPPPPPP
a19  food3 with food() ^ ^	NMQPUPPP
a19  measure  #01  food()	PPPPOMUP
a19  measure  #02  food()	NPOPTOOP
a19  measure  #02 with unknown3	MPWPMPOP
a19  measure  #03  food()	OPPPUPLP
a19  measure  #03  food(-	LXPPPLPP
a19  measure  #unit  food()	PPPPOUMP
a19  measure  #w1 ^ ^	VPNPNOOP
a19  measure  chatter  chatter	[KOPNLRO
a19  measure  chatter ^ ^	JPOPSOUP
a19  measure  chatter(-  food-)	KLPPPYPP
a19  measure  detail  detail	OOOPMPVP
a19  measure  detail  food()	NMPPQYLP
a19  measure  detail  food(-	OMPPPXMP
a19  measure  detail ^ ^	QOLPMQVO
a19  measure  detail(-  food-)	KRPPQUNP
a19  measure  detail(-  food--	MKOPQZOO
a19  measure  food()  #exact	MXPPPKPP
a19  measure  food()  food()	NRPPMTPO
a19  measure  food()  unknown2	VOPPPKPP
a19  measure  food() ^ ^	LTNOQXKO
a19  measure  food() and #exact	PNTPPNPP
a19  measure  food() and #unit	LPPPPUPP
a19  measure  food() and a	MMPPOXOP
a19  measure  food() comma #exact	KOPPRUOP
a19  measure  food() comma food()	XONPRJOP
a19  measure  food() with chatter	OJPPPWPP
a19  measure  food(-  food-)	MSNPSTLO
a19  measure  food(- and food-)	NNPPPVNP
a19  measure  food1  detail(-	NVPPPMPP
a19  measure  measure  detail(-	NOPPQWLP
a19  measure  measure  food()	ONOPN]IP
a19  measure  measure  food(-	KKPPP[PP
a19  measure  measure ^ ^	QONPMMVR
a19  measure  measure comma food()	OUPPPKRP
a19  measure  measure()  food()	MOPPOZMO
a19  measure  measure() ^ ^	OPOPMIVV
a19  measure  milk()  food()	MLPPPYPP
a19  measure  unknown1  food()	OOPPNMWP
a19  measure  unknown3  food()	MUOPTOLP
a19  measure and food() ^ ^	PPOPNOVO
a19  measure()  food()  food()	NNOPTORO
a19  measure()  food() ^ ^	MLPPPXOP
a19  measure(-  food-) ^ ^	PRMOUOOO
a19  seller  #02  food(-	XIPPPPPP
a19  seller  #unit  detail	SLPPROPP
a19  seller  chatter  food()	KVPPPOPP
a19  seller  detail  food()	JXOPPOPP
a19  seller  detail(-  food-)	I[PPPNPP
a19  seller  detail(-  food--	OPPPSPPP
a19  seller  food()  food()	I\\OPPNPP
a19  seller  food() and a	KWPPPOPP
a19  seller  food(-  food-)	I[PPPMPO
a19  seller  food(-  food--	LXPPPNPP
a19  seller  measure  unknown3	ROPPPOPP
a19  seller(-  food--  food-)	MVPORNOO
a19  unknown1  chatter  chatter	XOOOLOOP
a19  unknown1  chatter  food()	UMPPPOPP
a19  unknown1  chatter ^ ^	VOOPNOOP
a19  unknown1  detail(-  food-)	WOOPMOPP
a19  unknown1  food()  chatter	ZKPPONPP
a19  unknown1  food()  detail(-	KUPPPPPP
a19  unknown1  food() comma chatter	UPOPMPPP
a19  unknown1  food2  food(-	GYPPPPPP
a19  unknown1  unknown3  food()	MUOPPPPP
a19  unknown2  chatter  chatter	[KPPLOPP
a19  unknown2  chatter  food()	SMPPQPPP
a19  unknown2  detail  chatter	ZMOPJPPP
a19  unknown2  detail(-  food--	TLPPPPPP
a19  unknown2  food()  #unit	HYPPPPPP
a19  unknown2  food()  chatter	_DOPOOPP
a19  unknown2  food() and a	LOPPUPPP
a19  unknown2  food() and food()	MSPPPPPP
a19  unknown2  food() comma detail	VJPPPPPP
a19  unknown2  food(-  food-)	WMOPOOOP
a19  unknown2  measure  food(-	VKPPPPPP
a19  unknown2 with food() comma food()	YNOPKPPP
a19  unknown3  #02 ^ ^	WOPPKPPP
a19  unknown3  #04 ^ ^	VPNPMPPP
a19  unknown3  #05  unknown3	PQPPPPPP
a19  unknown3  #exact  food(-	QSNPOPPP
a19  unknown3  #exact comma food(-	KUPPPPPP
a19  unknown3  #exact line food(-	LUPPPPPP
a19  unknown3  #unit  food()	WJMPSPPP
a19  unknown3  #unit  unknown3	JVPPPPPP
a19  unknown3  #unit ^ ^	ITSOQPPP
a19  unknown3  chatter ^ ^	XMMOPPPP
a19  unknown3  chatter(-  food-)	LYOPMPPP
a19  unknown3  detail ^ ^	ONVPMPPP
a19  unknown3  detail() ^ ^	LTPPPPPP
a19  unknown3  detail(-  food-)	RNOPSPPP
a19  unknown3  energy ^ ^	WIPPPPPP
a19  unknown3  food()  #exact	KZNPNPPP
a19  unknown3  food()  #unit	NXNPNPPP
a19  unknown3  food()  #w0	KUPPPPPP
a19  unknown3  food()  detail	FVOPVPPP
a19  unknown3  food()  food()	KVUOMOOP
a19  unknown3  food()  measure	KOOPXPPP
a19  unknown3  food()  unknown3	RMSSLPPP
a19  unknown3  food() and chatter	VKPPPPPP
a19  unknown3  food() and food()	VOPPLPPP
a19  unknown3  food() with #01	JWPPPPPP
a19  unknown3  food() with unknown3	JWPPPPPP
a19  unknown3  food(-  food--	JZNPOPPP
a19  unknown3  food2  food()	NWOPMPPP
a19  unknown3  measure  food()	WNOPNPPP
a19  unknown3  measure ^ ^	ISTPQPPP
a19  unknown3  unknown3  detail	LRTPNPPP
a19  unknown3  unknown3  food()	PKPPUPPP
a19  unknown3 comma detail(-  food-)	LQOPTPPP
a19  unknown3 comma food() comma food(-	KUPPPPPP
a19  unknown3 comma food(-  food-)	JSVMPPPP
a19  unknown3 comma unknown3 comma food(-	JWPPPPPP
a19  unknown3 line food(-  food-)	KVPPPPPP
a19  unknown3 with #unit  food()	TSKPOOPP
a19  unknown3 with detail(-  food-)	YKOPNPPP
a19  unknown3 with food() ^ ^	TMNPQPPP
a19 and #w0  food() ^ ^	OONPOWOO
a19 and a  chatter  chatter	XPPPNLOP
a19 and a  chatter  food()	NPPPOTOP
a19 and a  detail(-  food-)	JPPPNZOP
a19 and a  food()  food()	IPPPN[OP
a19 and a  food() ^ ^	NOOPNXOO
a19 and a  food(-  food-)	HPOOM^OO
a19 and a  food2 with unknown3	MPPPOTPP
a19 and aunit  food() ^ ^	OOOOOWOO
a19 and chatter  food() ^ ^	MVQPNOPP
a19 and detail  a  food()	\\JMPOPPP
a19 and detail  a  food(-	XIOPPPPP
a19 and detail  aunit  food()	UMOPOPPP
a19 and detail  detail  food()	TVJPMPPP
a19 and detail  food() ^ ^	QRTOJOPP
a19 and detail  food() comma measure	KQPPUPPP
a19 and detail  food(-  food-)	NYOPKPPP
a19 and detail  unknown3 ^ ^	OVLPOPPP
a19 and detail(-  food-)  chatter	PXPPIOPP
a19 and detail(-  food-)  food()	PFOP\\PPP
a19 and detail(-  food-) and food()	PWPPJPPP
a19 and food()  #exact ^ ^	PULPOPPP
a19 and food()  chatter  chatter	M\\QOGPPP
a19 and food()  energy ^ ^	OSTPJPPP
a19 and food()  food()  food()	PLOPUPPP
a19 and food()  food() ^ ^	OONPUPPP
a19 and food()  food(-  food-)	NINP[PPP
a19 and food()  food2 ^ ^	NQTPMPPP
a19 and food()  food3  food()	PMPPSPPP
a19 and food()  unknown1  chatter	UQKPOPPP
a19 and food() and a  food()	PQRPMPPP
a19 and food() comma #exact ^ ^	PHSPUPPP
a19 and food() with a  food()	PJPPWPPP
a19 and food() with food(-  food-)	PLRPSPPP
a19 and food(-  chatter--  food-)	PUPPLPPP
a19 and food(-  food-)  #exact	PTOPNPPP
a19 and food(-  food-)  food()	PIOPYPPP
a19 and food(-  food-)  food(-	PJPPVPPP
a19 and food-)  #exact  chatter	PTPPLPPP
a19 and food-)  food(-  food-)	OIOO[OPO
a19 and food-) with aunit  food()	PWPPIPPP
a19 and food--  food-) ^ ^	OPOOTOOO
a19 and unknown3  food() ^ ^	QKOPUPPP
a19 colon #01  food() ^ ^	LPPPPUPP
a19 colon #01  food(-  food-)	RPPPUKNP
a19 colon #02  food(-  food-)	LPPPOXNP
a19 colon #exact  food() comma #exact	MPPPO[IP
a19 colon detail  food() comma food()	LOYPMPPP
a19 colon detail  food() comma unknown2	UOMPOPPP
a19 colon detail ^ ^ ^ ^	LONPWPPP
a19 colon detail stop #unit  food()	NPTPOPPP
a19 colon food()  chatter  food()	WPLPMPPP
a19 colon food() comma food() comma food(-	MNWPOPPP
a19 colon food() comma food(-  food-)	ONYPKPPP
a19 colon food() stop chatter  chatter	OOMPUPPP
a19 colon food(-  food-) stop food2	PPJPVPPP
a19 colon food1  food() comma food()	OOWONPOO
a19 colon food3  food3 ^ ^	OOQPQPPP
a19 colon food3 comma food() comma food()	OOXPLPPP
a19 colon unknown3 ^ ^ ^ ^	OJWPPPPP
a19 comma #02  chatter  chatter	JPPPPPXP
a19 comma #02  chatter(-  food-)	OOPPPVNO
a19 comma #02  food() ^ ^	NOPPORTP
a19 comma #02  food(-  food-)	OOPPPUNO
a19 comma #03  food() ^ ^	NOPPOVOP
a19 comma #exact  detail(-  food-)	PPPPP[GP
a19 comma #exact  food() comma #exact	PPPPPWKP
a19 comma #exact  food(-  food-)	NOPPO_GO
a19 comma #exact  food(-  food--	PPPPPWKP
a19 comma #exact  unknown3 ^ ^	PPPPPVKP
a19 comma #exact ^ ^ ^ ^	OPOPOMUR
a19 comma #unit  food() ^ ^	OOOPOXMO
a19 comma #unit  food(-  food-)	XOOPONNO
a19 comma #w0  food()  #w0	YOPPOLNP
a19 comma #w0  food(-  food-)	NOPPOXNO
a19 comma #w1  food()  #w1	VPPPPLPP
a19 comma a  chatter  measure	LPPPPMWP
a19 comma a  food() and a	KPPPOWOP
a19 comma a  food(- and food--	UPPPPLPP
a19 comma chatter  chatter  chatter	TOMORPOO
a19 comma chatter  chatter  food()	ZOJPMPPP
a19 comma chatter  chatter  measure	RPSPLPPP
a19 comma chatter  detail ^ ^	KPXPNPPP
a19 comma chatter  food()  chatter	VPOPKPPP
a19 comma chatter  food() comma food()	MOUPOPPP
a19 comma chatter  measure ^ ^	YPKPLPPP
a19 comma detail  chatter  chatter	POOPSPPP
a19 comma detail  detail  chatter	UOKPQPPP
a19 comma detail  detail ^ ^	OPUPLPPP
a19 comma detail  food()  food()	WNQPJPPP
a19 comma detail  food(-  food-)	WLOPOPPP
a19 comma detail colon #exact ^ ^	NOWPKPPP
a19 comma detail comma chatter  chatter	WOSPHPPP
a19 comma detail comma detail comma #exact	OPVPLPPP
a19 comma detail with chatter ^ ^	QPVPIPPP
a19 comma detail(-  detail--  food-)	P[LPJPPP
a19 comma detail(-  food-)  #exact	O[MOKOOO
a19 comma detail(-  food-)  chatter	NKZPNOPP
a19 comma detail(-  food-) comma detail	PGSPWPPP
a19 comma detail(-  food-) comma detail(-	OZJPMPPP
a19 comma detail(-  food-) comma food()	OXQOLOOO
a19 comma detail(-  food-) comma food(-	OZJOOOOO
a19 comma detail(-  food-) with food()	SFWPOPPP
a19 comma detail(-  food--  food-)	OYOOLOOO
a19 comma food()  #exact  detail	OVNPNPPP
a19 comma food()  #exact comma detail(-	PVKPPPPP
a19 comma food()  #exact comma food(-	PTNPOPPP
a19 comma food()  #exact comma unknown3	PVLPOPPP
a19 comma food()  #w1 ^ ^	PLUPOPPP
a19 comma food()  chatter  food(-	WKNPPPPP
a19 comma food()  chatter ^ ^	OUNPOPPP
a19 comma food()  chatter with food()	NJ_PKPPP
a19 comma food()  chatter with food(-	PPUPLPPP
a19 comma food()  detail comma #exact	PKNPWPPP
a19 comma food()  detail with food()	PI\\PKPPP
a19 comma food()  detail(-  food-)	NJYPOPPP
a19 comma food()  food()  food()	ORQPPPPP
a19 comma food()  unknown2  food()	VJPPPPPP
a19 comma food() and food()  chatter	QMRPQPPP
a19 comma food() and food()  food1	PMTPOPPP
a19 comma food() and food() comma detail	PMMPWPPP
a19 comma food() and food() comma food()	PMOPUPPP
a19 comma food() and food() with food()	PHZPOPPP
a19 comma food() and food2 comma detail	PMLPWPPP
a19 comma food() colon #exact comma food()	OSNPPPPP
a19 comma food() comma #exact  food(-	PUNPNPPP
a19 comma food() comma #exact ^ ^	PIUPSPPP
a19 comma food() comma chatter  chatter	OMVPNPPP
a19 comma food() comma chatter(-  food-)	OWLPNPPP
a19 comma food() comma detail(-  food-)	OYNPJPPP
a19 comma food() comma detail(-  food--	PXJPNPPP
a19 comma food() comma food() ^ ^	SWLPKPPP
a19 comma food() comma food() comma detail	PLQPTPPP
a19 comma food() comma food() comma food(-	PWNPLPPP
a19 comma food() comma food(-  food-)	OWMPMPPP
a19 comma food() comma food(-  food--	PXJPNPPP
a19 comma food() with food() and food()	PJ\\PLPPP
a19 comma food() with measure ^ ^	NUNPOPPP
a19 comma food(-  chatter--  food-)	PWKPNPPP
a19 comma food(-  detail--  food-)	PVMPNPPP
a19 comma food(-  food-)  #exact	P[KPKPPP
a19 comma food(-  food-)  chatter	SIWPOOPP
a19 comma food(-  food-) ^ ^	OUKRROOP
a19 comma food(-  food-) and food()	PG[POPPP
a19 comma food(-  food-) comma #unit	OTNPPPPP
a19 comma food(-  food-) comma detail(-	P_EPNPPP
a19 comma food(-  food-) comma food()	P[KPLPPP
a19 comma food(-  food-) comma food(-	OcEOKPPP
a19 comma food(-  food-) comma unknown3	PWJPOPPP
a19 comma food(-  food-) with measure	PWIPPPPP
a19 comma food(-  food--  food-)	O[MOLOOO
a19 comma food(- and food-) comma food(-	PXJPNPPP
a19 comma food(- and food--  food-)	O^IPKPPP
a19 comma food2  chatter  chatter	ROMPSPPP
a19 comma food3  food() ^ ^	TMPPPPPP
a19 comma food3 ^ ^ ^ ^	NNPPUPPP
a19 comma food3 and food() ^ ^	ONUPNPPP
a19 comma measure  chatter ^ ^	KPUPNPRO
a19 comma measure  food() ^ ^	SNMPOWNN
a19 comma measure  food() comma food()	PPNPPSPP
a19 comma measure  food() comma food(-	NPMPOXOP
a19 comma measure  food2 ^ ^	NOQPUOOO
a19 comma measure  measure ^ ^	LPOPPOQW
a19 comma unknown1  chatter  chatter	ZPOPIPOO
a19 comma unknown1  unknown2 ^ ^	VPPPKPPP
a19 comma unknown2  chatter  chatter	TOOPPPOP
a19 comma unknown2  detail ^ ^	KPVPOPPP
a19 comma unknown2  unknown1 ^ ^	VPKPPPPP
a19 comma unknown2  unknown2 ^ ^	MPTPPPPP
a19 comma unknown2  unknown3 ^ ^	XPIPPPPP
a19 comma unknown3  #exact ^ ^	LVOPPPPP
a19 comma unknown3  #exact comma food(-	NUNPOPPP
a19 comma unknown3  chatter  food()	WLNPOPPP
a19 comma unknown3 comma detail(-  food-)	NWMPOPPP
a19 comma unknown3 comma food() comma food(-	NVMPOPPP
a19 comma unknown3 comma food(-  food-)	L\\KPNPPP
a19 line #02  food() ^ ^	NPPPPVNP
a19 line #02 stop food()  #exact	UOPPONPP
a19 line food() line food(-  food-)	PVLPOPPP
a19 line food(-  food-)  #unit	PULPPPPP
a19 line food(-  food-) line food(-	PVLPOPPP
a19 line measure  food() ^ ^	NOOPOVOO
a19 line unknown3 ^ ^ ^ ^	KWOPOPPP
a19 stop #w0  chatter ^ ^	OPPPOOUN
a19 stop #w0  food() ^ ^	OOOPPWMO
a19 stop a  food(-  food-)	KPPPPVPP
a19 stop detail  food() ^ ^	OUMPPPPP
a19 stop detail(-  food-)  #exact	OYMPMPOP
a19 stop detail(-  food-)  chatter	NZNOMOOO
a19 stop detail(-  food-) ^ ^	UTJPNPPP
a19 stop food()  #exact ^ ^	OVNOOPPP
a19 stop food() ^ ^ ^ ^	NSLPTPPP
a19 stop food() stop food(-  food-)	OZKPMPPP
a19 stop food() stop food(-  food--	PVMPNPPP
a19 stop food(-  food-)  #exact	PWMPNPPP
a19 stop food(-  food-) ^ ^	OUKPRPPP
a19 stop food(-  food-) comma detail(-	PIXPPPPP
a19 stop food(-  food-) stop detail(-	PWLPNPPP
a19 stop food(-  food-) stop food(-	PYLPMPPP
a19 with #02  food() ^ ^	MOOPOWOP
a19 with #w0  food() ^ ^	ONNPPXOP
a19 with a  chatter  chatter	[PPPNIOP
a19 with a  detail  food()	QPOPMTPP
a19 with a  food()  detail	MPPPPSPP
a19 with a  food()  food1	VPPPOKPP
a19 with a  food() ^ ^	LPOPSSOP
a19 with a  food() and food()	IPOPOZPP
a19 with a  food() comma food()	JPOPOXPP
a19 with a  food() with chatter	VPPPPLPP
a19 with a  food() with food(-	JPPPPXPP
a19 with a  food(-  food-)	ROOPOROP
a19 with a  food2  food()	YPPPPGPP
a19 with a  food3  food()	MPPPNUPP
a19 with aunit  chatter  detail	JPPPPVPP
a19 with aunit  food() and a	IPOPPYPP
a19 with aunit  food(-  food-)	LPPPOWOP
a19 with aunit  food3 ^ ^	MPPPPTPP
a19 with chatter  chatter ^ ^	\\NLOLPOP
a19 with chatter ^ ^ ^ ^	UNSOMPOO
a19 with chatter comma food(-  food-)	VONPOPPP
a19 with chatter(-  food-) and food()	OTQPNOPP
a19 with detail  detail  food()	OPMPVPPP
a19 with detail  detail(-  food-)	OSOPOPPP
a19 with detail  food()  food()	MHbOKOPP
a19 with detail  food() and a	LXMPOPPP
a19 with detail  food() and food()	OJ\`OIOPP
a19 with detail  food() and food(-	OVPOMOPP
a19 with detail  food() comma food()	MJaOLOOO
a19 with detail  food(-  food-)	VMOOPOPP
a19 with detail(-  food-)  food()	PJZPNOPP
a19 with detail(-  food-)  food2	PLUPPPPP
a19 with detail(-  food-) and aunit	PNSPOPPP
a19 with detail(-  food-) and food(-	PWMPNPPP
a19 with detail(-  food-) comma chatter	PWIPQPPP
a19 with detail(-  food-) comma food()	PMXOMOPO
a19 with detail(-  food-) with food()	PLWPNPPP
a19 with food()  chatter  #03	SNMPSPPP
a19 with food()  chatter  a	OMWPMPPP
a19 with food()  chatter  chatter	NXNOOOPO
a19 with food()  chatter  unknown1	USJPOPPP
a19 with food()  food()  food()	NJ]PLPPP
a19 with food()  food()  food(-	PIYPOPPP
a19 with food()  food()  unknown1	PLWPNPPP
a19 with food()  food() ^ ^	NSNPRPPP
a19 with food()  food() and a	OXJPOPPP
a19 with food()  food() and aunit	PWJPOPPP
a19 with food()  food() and food()	ONWPMPPP
a19 with food()  food() comma detail	UOLPPPPP
a19 with food()  food1 ^ ^	UITPMPPP
a19 with food()  measure  measure	PKVPOPPP
a19 with food() and #02  detail(-	UOLPPPPP
a19 with food() and #02  food()	OUMPOPPP
a19 with food() and a  detail(-	P[IPMPPP
a19 with food() and a  food()	OVLPOPPP
a19 with food() and a  food(-	PZHPNPPP
a19 with food() and chatter  chatter	VNMPPPPP
a19 with food() and chatter(-  food--	PVKPOPPP
a19 with food() and food()  chatter	TKTPNPPP
a19 with food() and food()  food1	PLVPOPPP
a19 with food() and food() ^ ^	OSROOOPP
a19 with food() and food() comma #unit	PMSPPPPP
a19 with food() and food() comma chatter	OJVPRPPP
a19 with food() and food() with a	OLUPPPPP
a19 with food() and food() with chatter	OH[POPPP
a19 with food() and food(-  food-)	OSQPNPPP
a19 with food() and food2  chatter	PLTPPPPP
a19 with food() and food2 ^ ^	WKPPOPPP
a19 with food() and food3 ^ ^	ZHOPOPPP
a19 with food() and measure() ^ ^	PVKPOPPP
a19 with food() comma #exact ^ ^	PLKPZPPP
a19 with food() comma chatter  chatter	NSJOVOPO
a19 with food() comma detail  chatter	PNNPUPPP
a19 with food() comma detail  food()	PMWPKPPP
a19 with food() comma detail comma #exact	PMNPUPPP
a19 with food() comma food() ^ ^	PPLPTPPP
a19 with food() comma food() and detail(-	ONXPLPPP
a19 with food() comma food() and food()	OI_PKPPP
a19 with food() comma food() and food(-	PI\\PLPPP
a19 with food() comma food() comma food()	OMRPRPPP
a19 with food() comma food() comma food(-	PLVPNPPP
a19 with food() with chatter ^ ^	NNVPNPPP
a19 with food() with food(-  food-)	PUHPSPPP
a19 with food() with measure ^ ^	OUMPOPPP
a19 with food(-  food-)  chatter	OPWOLOOO
a19 with food(-  food-)  detail	PMVPOPPP
a19 with food(-  food-)  food()	PHUPSPPP
a19 with food(-  food-) and #unit	PWKPOPPP
a19 with food(-  food-) and a	OXMPMPPP
a19 with food(-  food-) and detail(-	PWJPNPPP
a19 with food(-  food-) and food()	PQUOMOPP
a19 with food(-  food-) and food2	PUMPOPPP
a19 with food(-  food-) and food3	PJXPOPPP
a19 with food(-  food-) comma #exact	PLOPUPPP
a19 with food(-  food-) comma food()	PF\\POPPP
a19 with food(-  food-) with measure	PSMPPPPP
a19 with food(-  food-- and food-)	VKQPOPPP
a19 with food-)  #exact ^ ^	PNOPUPPP
a19 with food-)  #exact line food(-	PNOPTPPP
a19 with food-) and food()  food()	PVKPOPPP
a19 with food-) and food() ^ ^	PURPJPPP
a19 with food-) comma detail(-  food--	POMPTPPP
a19 with food-) comma food(-  food-)	PNNPUPPP
a19 with food--  food-)  #exact	OLNPYOPP
a19 with food--  food-) comma food(-	OMNOYOOO
a19 with food2  food() ^ ^	JP[PLPPP
a19 with food2 and food() comma measure	PPTPMPPP
a19 with food2 comma #exact ^ ^	POLPVPPP
a19 with food3  food()  food()	OKXPOPPP
a19 with food3  food() ^ ^	LZMPNPPP
a19 with food3  unknown3 ^ ^	NWLPOPPP
a19 with food3 and food(-  food-)	OJYPNPPP
a19 with food3 comma food(-  food-)	OOUPOPPP
a19 with measure ^ ^ ^ ^	XOOPOONO
a19 with unknown3  food() ^ ^	LSSPOPPP
a19 with unknown3 and food(-  food-)	NXKPOPPP
a2 #0.002 false	]MNOMONO
a2 #0.003 false	ZNOONOOO
a2 #0.03 false	YMOOONOO
a2 #0/000 false	ZOOOOLOO
a2 #0/00size false	MMPPMTUP
a2 #01size false	LMOOLXWO
a2 #02size false	MMOONVUO
a2 #exact false	SLMNNTSQ
a2 #unit false	PNNMMWRP
a2 #w0 false	OLMLLRWU
a2 #w0 true	NNPOTOQP
a2 #w1 true	ZOOOONLO
a2 #w1size false	MNNONUVO
a2 #x1 false	NMOOMSXO
a2 #x2 false	NOOONOWO
a2 a false	UMNNPTPN
a2 aexact false	QMOPNWOO
a2 alcohol() false	TOUNMOOO
a2 alcohol(- false	SRNQPOOO
a2 alcohol-) false	POLOXOOO
a2 alcohol-) true	NLJP^POP
a2 alcohol-- false	ONNOWOOO
a2 aunit false	SLLMMXRQ
a2 bean-) true	OQHOZPOP
a2 cafe() false	PYMMQOOO
a2 cafe(- false	OYONQMNN
a2 chatter false	_NRLRKKL
a2 chatter true	ZMNQONNO
a2 cheese-) false	ONJPZPPP
a2 cured() true	TIQOSPPP
a2 cured(- true	OOSPOPPP
a2 cured-- false	ONMOXPOO
a2 detail false	XQUOQKKL
a2 detail true	KSNOVPOP
a2 dish() true	PMMQVOOO
a2 dish(- false	SUQNQMNN
a2 egg(- true	NXLOOPPP
a2 egg-) false	NMNOZOOO
a2 egg-) true	RMMPUPPP
a2 fish() false	NPWNOOOO
a2 fish() true	LNWROOPP
a2 fish-) false	RMTOQOOO
a2 fish-) true	PMMPVPPP
a2 food1 false	WTSNQJLM
a2 food2 false	VSTMSKKL
a2 food3 false	STUMTKKL
a2 food3 true	WPQOMONO
a2 fruit() false	SOTNOOOO
a2 fruit() true	SXQNIOOO
a2 fruit-) false	PMOPUPPP
a2 fruit-) true	OOOPTPPP
a2 grain() true	OHRQXPPP
a2 macro false	UNOOROOO
a2 measure false	SNQLNRRO
a2 measure true	SOPP\\MGN
a2 meat() false	RLVNRNOO
a2 meat() true	YKPONPPP
a2 meat-) true	OMNPWPPP
a2 nut() false	PLUQPOOO
a2 nut-) false	QLKPZOPP
a2 nut-) true	OOKPYPPP
a2 other() false	MTUPKPPP
a2 potato() true	P[MMOONO
a2 potato(- false	QWPOONNO
a2 potato-) false	OJMP\\OPP
a2 sandwich() true	UKOPQPPP
a2 sandwich(- false	PRQNTNNO
a2 sandwich-- false	PLKN_NNO
a2 sauce() true	QXLPKPPP
a2 sauce-) false	PIMO^OOO
a2 sauce-) true	PVPPJPPP
a2 seller false	Q]PNQGMN
a2 seller true	T[NOLJOO
a2 shake() false	NRNOVOOO
a2 shake(- false	MVLOTOOO
a2 snack() true	LYKRQOOO
a2 snack(- false	MWNOSOOO
a2 snack(- true	PWLPNPPP
a2 snack-) true	NIJObPOO
a2 soup() false	OTLRPPOP
a2 soup-- false	NKNO^ONO
a2 spice() true	NPYPKPPP
a2 sugar-) false	QMLOYPOO
a2 sweet() true	PSNOUNNO
a2 sweet(- false	SRRNQMNN
a2 sweet-) true	PKROWOOO
a2 unknown1 false	]PQMRJLM
a2 unknown1 true	YLMOUNNO
a2 unknown2 false	[QSMPLLM
a2 unknown3 false	WRSORKKL
a2 vegetable(- false	NVROONNO
a2 vegetable-) true	ORJPXPOP
a2 yogurt() false	NWPONPPP
a2 yogurt-) false	JSNPWPOP
a20  #0.02  k	LOPPOOPW
a20  #0/00  avocado	OOOPOWNO
a20  #0/00  full	MSVPONNP
a20  #01  am	VPPPOMNP
a20  #01  apple	PPPPPULP
a20  #01  boiled	PPPPPTMP
a20  #01  donne	LPPPPOUP
a20  #01  go	MOPPPVNP
a20  #01  hour	WPPPOPKP
a20  #01  orange	UPPPPKPP
a20  #01  pm	VOPPPLOP
a20  #01  roll	OOPPPJXP
a20  #01  samosa	PPPPPTMP
a20  #01  st	XOPPPIPP
a20  #01  yukimi	VPPPPJPP
a20  #01 colon #01	TOPPPMPP
a20  #02  after	JOPPPVQP
a20  #02  bacon	PPPPPULP
a20  #02  chapati	OPPPOXJP
a20  #02  cheese	NZPPPJPP
a20  #02  crab	PPPPPVKP
a20  #02  date	UOPPPMPP
a20  #02  day	VPPPPMMP
a20  #02  egg	MYPPOMOP
a20  #02  euro	WPPPPLNP
a20  #02  for	YPPPNNMP
a20  #02  fried	OPPPPULP
a20  #02  good	KPPPPUPP
a20  #02  gyul	LPPPPTPP
a20  #02  hobnob	LPPPPTPP
a20  #02  hour	UPPPNOOP
a20  #02  hr	TPPPPNOP
a20  #02  ingredient	PVPPPJPP
a20  #02  k	PPPPPKPU
a20  #02  kueh	OPPPOVMP
a20  #02  latte	UPPPPKPP
a20  #02  mile	UOPPPNNP
a20  #02  min	TVPPOJNP
a20  #02  minute	OPPPWOLP
a20  #02  nd	YOPPPJOP
a20  #02  o	VPPPOLOP
a20  #02  pm	]OPPOJKP
a20  #02  rasher	OPPPPKVP
a20  #02  rd	UPPPPLPP
a20  #02  roll	PPPPPJWP
a20  #02  roti	OPPPOXJP
a20  #02  rotli	PPPPOUMP
a20  #02  sausage	LOPPPXMP
a20  #02  siumai	OPPPPSOP
a20  #02  spicy	PPPPTQKP
a20  #02  star	UPPPPQKP
a20  #02  th	VPPPPLOP
a20  #02  tuna	LOPPPUPP
a20  #02  walnut	NOPPOXKP
a20  #02  white	NPPPPSOP
a20  #03  am	VNPPOOOP
a20  #03  cereal	SPPPPMPP
a20  #03  dpo	XOPPPMLP
a20  #03  f	VNPPPMPP
a20  #03  grain	OSPPRMOP
a20  #03  green	OUPPPKPP
a20  #03  hour	LVPPPNPP
a20  #03  jelly	OOPPPRPP
a20  #03  pm	VOPPONNP
a20  #03  th	RTPPPJPP
a20  #03  week	TNPPPNPP
a20  #03 colon #04	UNPPPNOP
a20  #04  bean	NVPPPMPP
a20  #04  cashew	NNOPOVOP
a20  #04  cm	LPOPOPXP
a20  #04  dollar	UMPPPNPP
a20  #04  grain	LTPPROOP
a20  #04  h	VOPPPMNP
a20  #04  hour	OSPPPOPP
a20  #04  ish	LNPPOSUP
a20  #04  length	WMPPPMPP
a20  #04  min	ZLOPNNOP
a20  #04  nt	TNPPPOOP
a20  #05  degree	KSWOONOO
a20  #exact  alpro	PPPPPUKP
a20  #exact  apple	PPPPPNRP
a20  #exact  down	VPPPPMMP
a20  #exact  dry	MPPPNNXP
a20  #exact  oat	OPPPOXKP
a20  #exact  pack	TPPPPPLP
a20  #exact  protein	[PPPUIHP
a20  #exact  raw	KPPPOTSO
a20  #exact  roasted	NPPPOUOP
a20  #exact  serving	LPPPPUPP
a20  #exact  steamed	KPPPOSTO
a20  #exact  sugar	WPPPRLKP
a20  #exact  tomato	MPPPPUOP
a20  #exact  total	OPPPPPLU
a20  #exact  tuna	UPPPPJRO
a20  #exact  watermelon	KPPPPUPP
a20  #unit  #02	OPOPOMVP
a20  #unit  #exactg	MNOPON[O
a20  #unit  at	OVOPOHUO
a20  #unit  blanched	PPPPPMSP
a20  #unit  brown	PPPPPVKP
a20  #unit  chocolate	PPPPPULP
a20  #unit  corn	OOPPPXJP
a20  #unit  creamy	OTPPPMPP
a20  #unit  egg	POPPPTNP
a20  #unit  iced	PUTPPJNP
a20  #unit  my	MOPPPUPP
a20  #unit  peanut	MMPPPVPP
a20  #unit  pork	PVPPPJPP
a20  #unit  rice	POOPOQQP
a20  #unit  sea	PVPPPJPP
a20  #unit  spam	PPPPPUKP
a20  #unit  spicy	MPPPNQUP
a20  #unit  water	UOPPPMPP
a20  #unit  yogurt	PPPPPMTP
a20  #unit  人	VPPPPPKP
a20  #w0  avocado	OOPPPVNP
a20  #w0  bagel	NOPPPTPP
a20  #w0  banana	OPOPOWMO
a20  #w0  it	MPPPPOUP
a20  #w0  price	VPOPPPLP
a20  #w0  rice	ORYPONJO
a20  #w0  strength	NUUPPLMP
a20  #w1  kiwi	NPPPPSPP
a20  #w1  point	MPPPPTPP
a20  #w1  分	NPVPOOMP
a20  #w2  cheese	NVPPPLPP
a20  #w2  colour	NXPPPJPP
a20  #w2  date	NOPPPSPP
a20  #w2  energy	MOPPPMPX
a20  #w2  fresh	NWPPPKPP
a20  #w2  frozen	OMPPPTPP
a20  #w2  ginger	OMPPPVOP
a20  #w2  hershey	UPPPPKPP
a20  #w2  kiwi	NOPPPSPP
a20  #w2  pea	VOPPPKPP
a20  #w2  rassa	OOPPUOOP
a20  #w2  scrambled	VPPPPJPP
a20  #w2  season	PSPPQLPP
a20  #w2  分	POVPMOQP
a20  #w2 comma no	TPPPPPMP
a20  #w3  #w4	WOPPNOOP
a20  #w3  oyster	MNPPPVPP
a20  #w3  past	TPPPOOOP
a20  #w3  treasure	NVPPPLPP
a20  #w3  vegetable	NUPPSLOP
a20  a  apple	OPPPPRPP
a20  a  banana	HPPPPYPP
a20  a  biscuit	MPPPPTPP
a20  a  butter	NWPPPKPP
a20  a  caesar	LPPPPUPP
a20  a  cappuccino	LPPPPUPP
a20  a  chocolate	VPPPPJPP
a20  a  cortado	LPPPPTPP
a20  a  decadent	LPPPPTPP
a20  a  digestive	KPPPPVPP
a20  a  egg	HPPPN[OP
a20  a  fluffy	KPPPPUPP
a20  a  full	KPPPPSSP
a20  a  hard	UPPPPLPP
a20  a  hour	VPPPPKPP
a20  a  kitkat	KPPPPUPP
a20  a  mojito	LPPPPUPP
a20  a  net	LPPPPTPP
a20  a  orange	IPPPPXPP
a20  a  quick	UPPPPLPP
a20  a  samosa	KPPPPUPP
a20  a  scone	HPPPPXPP
a20  a  single	JPPPPWPP
a20  a  sizzling	JPPPPVPP
a20  a  snack	TPPPPMPP
a20  a  toasted	LPPPPTPP
a20  a  trifle	WPPPPIPP
a20  a  turkey	TPPPPMPP
a20  a  warm	IPPPPWPP
a20  a  yogurt	JPPPPWPP
a20  asize  baked	OOPPPSPP
a20  aunit  egg	VPPPPJPP
a20  aunit  instant	KPPPPUPP
a20  aunit  vegetable	QTPPPLPP
a20  chatter  #05	ZJPPMPPP
a20  chatter  #exactg	XMOONPPP
a20  chatter  #exactml	IOTPUPPP
a20  chatter  a	UMPPPPPP
a20  chatter  apple	ZIPPNPPP
a20  chatter  as	TOOPNPPP
a20  chatter  baby	WJPPPPPP
a20  chatter  bean	TLPPPPPP
a20  chatter  bowl	VKPPPPPP
a20  chatter  cart	TMPPOPPP
a20  chatter  chili	KPUPPPPP
a20  chatter  cig	KUPPPPPP
a20  chatter  combo	JVPPPPPP
a20  chatter  cooked	[IOPMPPP
a20  chatter  dinner	PTPPMPPP
a20  chatter  drink	KSPPRPPP
a20  chatter  ear	LTPPPPPP
a20  chatter  edamame	UNOPNPPP
a20  chatter  evening	RNPPPPPP
a20  chatter  fat	JPOUSPPP
a20  chatter  fish	SMPPPPPP
a20  chatter  fry	RKOPTPPP
a20  chatter  gym	VNNPNPPP
a20  chatter  island	LTPPPPPP
a20  chatter  isnt	HXPPPPPP
a20  chatter  lunch	TOPPNPPP
a20  chatter  made	VMOPNPPP
a20  chatter  melissa	MPPPSPPP
a20  chatter  morning	VNOPMPPP
a20  chatter  muffin	HVPPSPPP
a20  chatter  my	VOPPLPPP
a20  chatter  ne	TMOPPPPP
a20  chatter  nonfat	JROPUPPP
a20  chatter  origin	JRPPSPPP
a20  chatter  piece	WLOPOPPP
a20  chatter  plate	RNPPPPPP
a20  chatter  prep	VPPPJPPP
a20  chatter  puerto	KPPPVPPP
a20  chatter  right	JVPPPPPP
a20  chatter  roll	JQOPVPPP
a20  chatter  running	OPVPKPPP
a20  chatter  sausage	UKPPPPPP
a20  chatter  smoked	GYPPPPPP
a20  chatter  special	MSPPQPPP
a20  chatter  stall	UOOPMPPP
a20  chatter  takoyaki	MSPPPPPP
a20  chatter  tea	RJPPTPPP
a20  chatter  town	LTPPPPPP
a20  chatter  trimming	MPVPNPPP
a20  chatter and a	MPPPTPPP
a20  chatter and tomato	LPPPUPPP
a20  chatter with #02	TOOPNPPP
a20  chatter with chocolate	VONPMPPP
a20  chatter with milk	XONPKPPP
a20  chatter()  milk	NXOPMPOP
a20  chatter(-  banana	MTPPPPPP
a20  chatter(-  bar	K[OPLOPP
a20  chatter(-  english	JVPPPPPP
a20  chatter(-  potato	M[NPMPOP
a20  detail  #01	LNSPSPPP
a20  detail  #04	WKPPNPPP
a20  detail  #exactg	SHYPMPPP
a20  detail  #unitbowl	LOLPYPPP
a20  detail  #unitcup	LOVPOPPP
a20  detail  #unitpack	SNMPQPPP
a20  detail  a	UKPPPPPP
a20  detail  almond	IULPVOPP
a20  detail  battery	TLPPPPPP
a20  detail  boiled	JUSPOPPP
a20  detail  buffet	JVPPPPPP
a20  detail  bun	KOWPPPPP
a20  detail  by	UPNPNPPP
a20  detail  cabbage	MUQPOPPP
a20  detail  cappuccino	TLPPPPPP
a20  detail  cauliflower	ONMPVPPP
a20  detail  cheese	LRUPNPPP
a20  detail  chicken	OTJOVOPP
a20  detail  chocolate	NSMPSPPP
a20  detail  coconut	KROOUPPP
a20  detail  croissant	NROPRPPP
a20  detail  curry	LUPPPPPP
a20  detail  dinner	VLNPPPPP
a20  detail  dish	JSOPTPPP
a20  detail  double	OOLPVPPP
a20  detail  edamame	JXOPPPPP
a20  detail  fig	LUPPPPPP
a20  detail  firm	JTSPPPPP
a20  detail  fish	OSQPOOPP
a20  detail  fresh	WIPPPPPP
a20  detail  from	YOPOKPOP
a20  detail  gingerbread	LTPPPPPP
a20  detail  ground	MUOPPPPP
a20  detail  ice	POUPMPPP
a20  detail  idli	XIPPPPPP
a20  detail  into	XPMPLPPP
a20  detail  juice	JQVPOPPP
a20  detail  large	NOSSMPPP
a20  detail  latte	LTPPPPPP
a20  detail  lentil	IWPPPPPP
a20  detail  lime	NNNPVPPP
a20  detail  marg	LTPPQPPP
a20  detail  margarita	WKOPNPPP
a20  detail  meat	UIQPRPPP
a20  detail  milk	JQOPVPPP
a20  detail  mozzarella	NUMPPPPP
a20  detail  naan	OULPPPPP
a20  detail  noodle	OVKPPPPP
a20  detail  oatcake	LTPPPPPP
a20  detail  off	ZIOPOPPP
a20  detail  onion	MWMPOPPP
a20  detail  order	SMQPPPPP
a20  detail  papad	NUNPOPPP
a20  detail  pav	UNNPOPPP
a20  detail  peach	NYLPNPPP
a20  detail  plum	MTRPNPPP
a20  detail  pork	LSPPRPPP
a20  detail  potato	YJPPNPPP
a20  detail  protein	JUSPOPPP
a20  detail  raisin	JWOPPPPP
a20  detail  raw	TLPPPPPP
a20  detail  rice	NWLPOPPP
a20  detail  ristretto	LSTPMPPP
a20  detail  roll	NQSPOPPP
a20  detail  salad	LQOPSPPP
a20  detail  salmon	KPNPXPPP
a20  detail  sandwich	OMJPZPPP
a20  detail  sauce	PLSPRPPP
a20  detail  scone	UKPPPPPP
a20  detail  shot	LSUPMPPP
a20  detail  soba	OULPPPPP
a20  detail  stall	MSPPPPPP
a20  detail  strawberry	KQNPVPPP
a20  detail  sweet	QWLPMPPP
a20  detail  taco	MTPPPPPP
a20  detail  tea	OXMPLPPP
a20  detail  toast	JWOPPPPP
a20  detail  tofu	KQNPWPPP
a20  detail  up	YNMPMPPP
a20  detail  water	JQVPOPPP
a20  detail  weight	HN\\POPPP
a20  detail  wholemeal	WMNPOPPP
a20  detail  豆浆	OTMPQPPP
a20  detail  锅贴	LTPPPPPP
a20  detail comma a	NPTPNPPP
a20  detail comma no	UPNPMPPP
a20  detail line #exactg	VOKPPPPP
a20  detail with aloe	MPWPLPPP
a20  detail with cream	VPKPOPPP
a20  detail with panko	VPMPMPPP
a20  detail with soy	WPLPOPPP
a20  detail()  bean	NOTPPPPP
a20  detail(-  avocado	OTOPNPPP
a20  detail(-  chicken	THPOVOOP
a20  detail(-  dinner	WJPPPPPP
a20  detail(-  iced	PXLPMPPP
a20  detail(-  mayonnaise	PRPPNPPP
a20  detail(-  noodle	TJPQROPP
a20  detail(-  oat	RKOPVOPP
a20  detail(-  pepper	KXOPOPPP
a20  detail(-  pork	OSKPUPPP
a20  detail(-  rice	PPVQLOOO
a20  detail(-  serve	LUPPPPPP
a20  detail(-  vegetable	OTNPOPPP
a20  detail(- and sour	OVQPLPPP
a20  energy  burned	TOPPONSM
a20  energy  for	NNPPPMPX
a20  energy  ready	OOPPPUPN
a20  energy  snack	NOPPPMPW
a20  food()  #0.003	PLOPVPPP
a20  food()  #01	LYNPOPPP
a20  food()  #02	JWPRMPPP
a20  food()  #04	KTMPTPPP
a20  food()  #05	LTQPPPPP
a20  food()  #unitbottle	PKNPXPPP
a20  food()  #unitbowl	NUMPQOPP
a20  food()  #unititem	LZLPMPPP
a20  food()  #unitpiece	PMLPWPPP
a20  food()  #unitplate	NKTPTPPP
a20  food()  #unitpouch	PLOPUPPP
a20  food()  #unittablespoon	OVNPNPPP
a20  food()  #unitteaspoon	OVMPNPPP
a20  food()  #w0shared	NOTPPPPP
a20  food()  #w1size	PVPPJPPP
a20  food()  #x2	JTNPUPPP
a20  food()  afternoon	PUPPKPPP
a20  food()  americano	PVKPOPPP
a20  food()  as	GVTOPPPP
a20  food()  at	KWLOTOOP
a20  food()  baguette	ONMPVPPP
a20  food()  balsamic	PVOPKPPP
a20  food()  banana	LWPPNPPP
a20  food()  base	LPTPPPPP
a20  food()  basil	PRKPTPPP
a20  food()  bc	KTPRPPPP
a20  food()  bean	PWOPJPPP
a20  food()  because	MPPTPPPP
a20  food()  before	HZPPOPPP
a20  food()  blackberry	PWMPLPPP
a20  food()  boiled	OYMPKPPP
a20  food()  bok	PSPPMPPP
a20  food()  box	RKNPUPPP
a20  food()  broth	PORPPPPP
a20  food()  bun	OPKPVPPP
a20  food()  burger	OKNPWPPP
a20  food()  carrot	OURPJPPP
a20  food()  cart	VKOPPPPP
a20  food()  casserole	OMOPUPPP
a20  food()  celery	PVPPKPPP
a20  food()  cheesecake	UJNPSPPP
a20  food()  cheonguk	UOPPLPPP
a20  food()  chewed	SMPPPPPP
a20  food()  chicken	OMSPRPPP
a20  food()  chili	ORUPJPPP
a20  food()  chocolate	ONVPMPPP
a20  food()  cracker	OUQPKPPP
a20  food()  curry	MQMPVPPP
a20  food()  edamame	UPRPJPPP
a20  food()  egg	ONUPOPPP
a20  food()  fig	PWNPKPPP
a20  food()  filled	GYPPQPPP
a20  food()  flake	POKPVPPP
a20  food()  flavored	ONOPTPPP
a20  food()  girl	UKPPPPPP
a20  food()  glazed	NNNPUPPP
a20  food()  goldfish	UKPPPPPP
a20  food()  granola	TQQPJPPP
a20  food()  grated	PWMPLPPP
a20  food()  gravy	OWNPLPPP
a20  food()  had	NTPOQPPP
a20  food()  ham	NNSPRPPP
a20  food()  honey	PUNPMPPP
a20  food()  hummus	OYLPLPPP
a20  food()  iced	KOMRXPPP
a20  food()  kale	PUPPKPPP
a20  food()  kimbap	VLOPPPPP
a20  food()  kimchi	OUQPKPPP
a20  food()  lane	WONPMPPP
a20  food()  lettuce	MSRPOPPP
a20  food()  level	UJTPMPPP
a20  food()  lol	NSPPPPPP
a20  food()  mash	PUNPMPPP
a20  food()  meal	OTTPJPPP
a20  food()  mein	YGPPPPPP
a20  food()  milk	SNPPPPPP
a20  food()  miso	OROPPPPP
a20  food()  msw	UKPPPPPP
a20  food()  muffin	OLNPWPPP
a20  food()  mushroom	ONTPOPPP
a20  food()  nasi	PMLPWPPP
a20  food()  needed	VJPPPPPP
a20  food()  new	MXOPKPPP
a20  food()  night	WJPPPPPP
a20  food()  no	LPPTQPPP
a20  food()  nori	PPTPLPPP
a20  food()  oatmeal	PKOPWPPP
a20  food()  off	HXPPQPPP
a20  food()  og	MSPPPPPP
a20  food()  olive	P]OPDPPP
a20  food()  omelette	PLOPUPPP
a20  food()  onion	ORSPLPPP
a20  food()  only	KPTPRPPP
a20  food()  oolong	PVKPOPPP
a20  food()  out	SOOPPPPP
a20  food()  over	KTPPRPPP
a20  food()  pasta	OPNPRPPP
a20  food()  pea	PVNPLPPP
a20  food()  pepper	POUPMPPP
a20  food()  pickle	PSMPQPPP
a20  food()  pickled	PUQPJPPP
a20  food()  pie	MMOPWPPP
a20  food()  pita	NVQPKPPP
a20  food()  point	SMPPPPPP
a20  food()  pork	LPXPLPPP
a20  food()  potato	NRWPIPPP
a20  food()  powder	MRORPPPP
a20  food()  protein	LLPPXPPP
a20  food()  rasam	OUOPNPPP
a20  food()  red	PVLPOPPP
a20  food()  risotto	JTPPSPPP
a20  food()  run	TLPPPPPP
a20  food()  sagu	MUNPPPPP
a20  food()  salad	PNMPUPPP
a20  food()  salmon	UHTPPPPP
a20  food()  sandwich	LLMP[PPP
a20  food()  sauce	OQLPTPPP
a20  food()  sausage	UKPPPPPP
a20  food()  scone	JVPPPPPP
a20  food()  season	IWPPPPPP
a20  food()  set	TLPPPPPP
a20  food()  shake	NQKPVPPP
a20  food()  shaped	YHNPQPPP
a20  food()  she	LUPPPPPP
a20  food()  shop	XNNPMPPP
a20  food()  shredded	PVNPLPPP
a20  food()  shrimp	MMRPSPPP
a20  food()  sized	WIPPPPPP
a20  food()  slice	MTPPPPPP
a20  food()  small	OVLPPPPP
a20  food()  smoothy	OMOPUPPP
a20  food()  some	YNJOPPPP
a20  food()  spice	XHPPPPPP
a20  food()  spinach	OSQPMPPP
a20  food()  spread	KUOPRPPP
a20  food()  stick	LTPPPPPP
a20  food()  stirfry	PKNPXPPP
a20  food()  sugar	TIXPJPPP
a20  food()  tagliatelle	PJOPWPPP
a20  food()  tahini	PWNPKPPP
a20  food()  taiyaki	MSPPPPPP
a20  food()  tea	LQOPTPPP
a20  food()  teh	POUPLPPP
a20  food()  thi	LVPNRPPP
a20  food()  toast	NHOPZPPP
a20  food()  today	PKPVPPPP
a20  food()  tofu	POUPMPPP
a20  food()  tomato	OSUPIPPP
a20  food()  vanilla	KTMPUPPP
a20  food()  vegetable	QUPPJPPP
a20  food()  vodka	PKMPYPPP
a20  food()  wafer	MTRPNPPP
a20  food()  water	WMPPLPPP
a20  food()  wheat	JSTPPPPP
a20  food()  while	HXPPQPPP
a20  food()  wrap	OLMPYPPP
a20  food()  剩	WNLPOPPP
a20  food()  味	POMPTPPP
a20  food()  红烧肉	SMPPPPPP
a20  food()  虾滑	PPUPKPPP
a20  food()  馄饨汤	OMOPUPPP
a20  food() and bacon	OTMPPPPP
a20  food() and cheese	MNWPOPPP
a20  food() and cream	QSLPPPPP
a20  food() and extra	PWJPPPPP
a20  food() and lime	NPKPWPPP
a20  food() and mango	POLPUPPP
a20  food() and marmalade	MUOOOPPP
a20  food() and mushroom	ORQPNPPP
a20  food() and nut	TLOORPPP
a20  food() and olive	OQMPSPPP
a20  food() and salad	ORSPLPPP
a20  food() and some	N[HPPPPP
a20  food() and sprout	NNTPPPPP
a20  food() and stick	VJPPPPPP
a20  food() and sugar	PTOQLPPP
a20  food() colon #exactg	JVOPRPPP
a20  food() colon my	VJPPPPPP
a20  food() comma egg	OPLPVPPP
a20  food() comma pork	PNSPOPPP
a20  food() comma tomato	OQRPNPPP
a20  food() comma vegetable	PMJPYPPP
a20  food() line lunch	PSPPMPPP
a20  food() stop #exactg	MVMPPPPP
a20  food() stop chicken	PPMSPPPP
a20  food() stop only	KUPPPPPP
a20  food() with #02	HYMPRPPP
a20  food() with #unitcup	OLVPNPPP
a20  food() with a	MMUPRPPP
a20  food() with break	MSPPPPPP
a20  food() with kopi	VNPPMPPP
a20  food() with milk	LVOPPPPP
a20  food() with oven	ULPPPPPP
a20  food() with salted	UPOPLPPP
a20  food() with toast	LTPPPPPP
a20  food() with tsukishima	PPKPUPPP
a20  food(-  apple	OQTPMPPP
a20  food(-  ayam	PXOPJPPP
a20  food(-  baked	VMNPPPPP
a20  food(-  bar	OXMPNOOP
a20  food(-  belly	OOVPLPPP
a20  food(-  bowl	OLMPXPPP
a20  food(-  bread	SRNMPPPP
a20  food(-  burger	MLPPWPPP
a20  food(-  cake	SOKOUPPP
a20  food(-  char	VMOPNPPP
a20  food(-  chicken	NOWPMOPP
a20  food(-  chutney	PXMPLPPP
a20  food(-  covered	PLTPPPPP
a20  food(-  cracker	PMOPUPPP
a20  food(-  cream	PQPQNPPP
a20  food(-  dal	PXQPHPPP
a20  food(-  double	PJPVPPPP
a20  food(-  dough	RHSPSPPP
a20  food(-  food	PPUPLPPP
a20  food(-  fry	NYKSLPPP
a20  food(-  jerky	PVNPLPPP
a20  food(-  latte	PMOPTPPP
a20  food(-  meal	VIOPRPPP
a20  food(-  miso	PUOPLPPP
a20  food(-  nugget	MTOPPPPP
a20  food(-  o	PXKPMPPP
a20  food(-  onion	PUORKPPP
a20  food(-  pancake	KXNPPPPP
a20  food(-  pepper	SMQPOPPP
a20  food(-  pudding	MWMPPPPP
a20  food(-  roll	XLKPQPPP
a20  food(-  sandwich	ONROTPPP
a20  food(-  smoothy	PLNPWPPP
a20  food(-  star	VKOPPPPP
a20  food(-  tempura	NZLPLPPP
a20  food(-  vegetable	PI[PLPPP
a20  food(-  wrap	RLSPOPPP
a20  food(- and butter	XIPPPPPP
a20  food(- and pea	PUNPNPPP
a20  food-)  #01	OJMPZPPP
a20  food-)  #04	QMMPVPPP
a20  food-)  #exactml	PNKPXPPP
a20  food-)  bean	PLPPUPPP
a20  food-)  broth	PPVPKPPP
a20  food-)  carrot	PUMPOPPP
a20  food-)  croissant	PNPPSPPP
a20  food-)  energy	POMPUPPP
a20  food-)  flavored	PPSPMPPP
a20  food-)  for	SKKPXPPP
a20  food-)  kimchi	PJOPXPPP
a20  food-)  mushroom	PPUPLPPP
a20  food-)  no	MNRTOPPP
a20  food-)  pork	PLMPWPPP
a20  food-)  relish	PUPPKPPP
a20  food-)  rice	PJMPZPPP
a20  food-)  small	PKKP[PPP
a20  food-)  tomato	PNKPWPPP
a20  food-) and onion	PUPPKPPP
a20  food-) with egg	NO[PIPPP
a20  food1  #03	VOPPLPPP
a20  food1  candy	TMPPPOPP
a20  food1  fried	IXPPPOPP
a20  food1  ham	MWOPPOPP
a20  food1  pan	MSPPPPPP
a20  food1  to	TPPPLPPP
a20  food1  valley	KVPPPPPP
a20  food2  #02	UKNPSPPP
a20  food2  #exactg	JNSPWPPP
a20  food2  #w1	GXSPNPPP
a20  food2  boiled	UKPPPPPP
a20  food2  chocolate	KRTPPPPP
a20  food2  coconut	OVOPLPPP
a20  food2  cooked	ZLOPLPPP
a20  food2  corn	NSPPPPPP
a20  food2  filled	KROPTPPP
a20  food2  focaccia	IWPPPPPP
a20  food2  free	MXOPLPPP
a20  food2  fried	YMOPLPPP
a20  food2  from	ITOPUPPP
a20  food2  grape	VLOPPPPP
a20  food2  kimchi	NYNPKPPP
a20  food2  meat	NRVPKPPP
a20  food2  only	MLYPNPPP
a20  food2  orange	JPUPQPPP
a20  food2  potato	JUNPSPPP
a20  food2  red	UKPPPPPP
a20  food2  tang	NPMPVPPP
a20  food2  up	VONPLPPP
a20  food2  white	LTNPRPPP
a20  food2 and pork	OPMPUPPP
a20  food2 comma #exactg	LUOPQPPP
a20  food2 with a	POMPTPPP
a20  food3  #exactg	JNUPTPPP
a20  food3  #exactml	NZNPJPPP
a20  food3  at	QLMOXPPP
a20  food3  bacon	WJOPPPPP
a20  food3  bean	KQVPOPPP
a20  food3  cabbage	ONWPLPPP
a20  food3  chicken	IWJPYOPP
a20  food3  fen	OOUPMPPP
a20  food3  filled	OQLPTPPP
a20  food3  milanesa	WOOPKPPP
a20  food3  pear	MSPPPPPP
a20  food3  rice	TKLPVPPP
a20  food3  trip	UNNPOPPP
a20  measure  #01	NPOPOLXP
a20  measure  #03	LWRPPKOP
a20  measure  #exactg	MOPPTROP
a20  measure  #unitbowl	PPPPOUMP
a20  measure  #w1	UPMPMOSP
a20  measure  almond	ONPPNVPP
a20  measure  at	NPOPVPOP
a20  measure  bag	NNOPNQWO
a20  measure  bowl	MOOPLRTU
a20  measure  cake	RUPPRGPP
a20  measure  cap	OMPPPTPP
a20  measure  cheese	TOPPPNOP
a20  measure  chicken	ONPPYOMN
a20  measure  chip	PONPPWMP
a20  measure  dipped	NOWPPNNP
a20  measure  energy	VOPPQOLP
a20  measure  greek	UMPPPNPP
a20  measure  had	WPOPMNOP
a20  measure  iced	ONPPQUMP
a20  measure  lowsugar	PPLPPOUP
a20  measure  matcha	PPPPLOVP
a20  measure  milk	NNPPOVPP
a20  measure  no	TPMPMLXO
a20  measure  oat	OVUPPGPP
a20  measure  orange	MMPPPVPP
a20  measure  popcorn	KPPPPUPP
a20  measure  potato	YQPPOIOP
a20  measure  quartersugar	PPNPMNWP
a20  measure  reese	PNPPPRPP
a20  measure  rice	RPOPPSLP
a20  measure  small	OUPPRLOP
a20  measure  soup	POOPYLNP
a20  measure  sprite	OOPPPVLP
a20  measure  thing	MPPPPPTP
a20  measure  truth	NVPPPMPP
a20  measure  tuna	MLPPQWOP
a20  measure  vegetable	OLPPPVPP
a20  measure  white	PTRPPKPP
a20  measure  wonton	OXPPPIPP
a20  measure and a	OOTOSNMO
a20  measure(-  salad	OROPPPPP
a20  milk()  cap	LTOPSOOO
a20  milk(-  latte	NYOPNNPO
a20  milk(-  milk	LOOO\\ONO
a20  seller  #04	HYPPPOPP
a20  seller  #unitpiece	RLPPSOPP
a20  seller  beef	VJPPPPPP
a20  seller  chicken	KWPPQNPP
a20  seller  medium	ZFPPPPPP
a20  seller  salmon	MSPPPPPP
a20  unknown--  bun	[ONPJPOP
a20  unknown1  #01	MOPPTPPP
a20  unknown1  #03	XLPPNOPP
a20  unknown1  #w3	LPPPUPPP
a20  unknown1  bun	LPXPMPPP
a20  unknown1  butter	YNNPKPPP
a20  unknown1  fried	WPOPLPPP
a20  unknown1  sauce	VPOPKPPP
a20  unknown1  sugar	NSSPLPOP
a20  unknown2  #02	XLPPMPPP
a20  unknown2  #05	WJPPPOPP
a20  unknown2  #exactg	JRPPTPPP
a20  unknown2  #exactkg	UNPPMPPP
a20  unknown2  cracker	LUPPPPPP
a20  unknown2  energy	WJPPPPPP
a20  unknown2  from	WPOPKPPP
a20  unknown2  lemon	KTPPQPPP
a20  unknown2  my	UOPPMPPP
a20  unknown2  ride	MPPPSPPP
a20  unknown2  slice	RLPPTPPP
a20  unknown2  vibe	TLPPPPPP
a20  unknown3  #02	VLOPQPPP
a20  unknown3  #03	YNMPNPPP
a20  unknown3  #04	XKOPNPPP
a20  unknown3  #exactg	KXLOTOOP
a20  unknown3  #exactkg	UKPPPPPP
a20  unknown3  #unitcup	MUOPPPPP
a20  unknown3  #unitpack	LOOPVPPP
a20  unknown3  baguette	JVPPPPPP
a20  unknown3  banana	XKOPOPPP
a20  unknown3  bean	NSPPOPPP
a20  unknown3  beef	IVOPSPPP
a20  unknown3  boiled	XHPPPPPP
a20  unknown3  bread	IQOPWPPP
a20  unknown3  broccoli	VOOPLPPP
a20  unknown3  congee	HVOPSPPP
a20  unknown3  cup	VJPPPPPP
a20  unknown3  energy	XIPPPPPP
a20  unknown3  fresh	IUOPSPPP
a20  unknown3  had	[IPMPPPP
a20  unknown3  item	RMUPLPPP
a20  unknown3  kimchi	LWOPNPPP
a20  unknown3  lemon	VLOPPPPP
a20  unknown3  made	TLPPPPPP
a20  unknown3  mango	JVPPPPPP
a20  unknown3  martini	KUPPPPPP
a20  unknown3  nasi	UKPPPPPP
a20  unknown3  noodle	RTNPMPPP
a20  unknown3  oat	KUPPPPPP
a20  unknown3  oil	NMNXNPPP
a20  unknown3  rice	XLMOQPPP
a20  unknown3  sauce	KOSVNPPP
a20  unknown3  sausage	MXOPNOPP
a20  unknown3  say	UMOPPPPP
a20  unknown3  smoked	HXPPPPPP
a20  unknown3  soup	JXOPPPPP
a20  unknown3  spicy	OOWPKPPP
a20  unknown3  sugar	JOOUTPPP
a20  unknown3  tuna	KWOPPPPP
a20  unknown3  味噌汁	NXNPKPPP
a20  unknown3  蒸蛋	LROPTPPP
a20  unknown3  양	NPSPOPPP
a20  unknown3 comma pork	NTOPPPPP
a20 and #02  beer	UPPPPLPP
a20 and a  apple	VPPPPJPP
a20 and a  egg	VPPPPJPP
a20 and a  wafer	MPPPOTPP
a20 and a  walk	TPPPPMPP
a20 and detail  carrot	OLQPUPPP
a20 and detail  cheese	UOKPQPPP
a20 and detail  rum	UNPPMPPP
a20 and detail  sauce	MMXPOPPP
a20 and detail  vegetable	KQPPUPPP
a20 and detail(-  pepper	PJQPVPPP
a20 and detail(-  potato	OWNPMPPP
a20 and detail(-  tea	PVNPMPPP
a20 and food()  #exactg	PZLPKPPP
a20 and food()  at	PVSPHPPP
a20 and food()  baguette	OIOPZOPP
a20 and food()  croissant	PGOPZPPP
a20 and food()  energy	NVSPIPPP
a20 and food()  flatbread	PHPPXPPP
a20 and food()  for	NWPPKPPP
a20 and food()  inside	MNWPOPPP
a20 and food()  no	TVKPJPPP
a20 and food()  panino	PIPPWPPP
a20 and food()  pita	PIPPWPPP
a20 and food()  roll	PKPPVPPP
a20 and food()  sandwich	PMLPWPPP
a20 and food()  sauce	PSSPJPPP
a20 and food()  soup	PXKPMPPP
a20 and food()  stew	POMPTPPP
a20 and food()  wrap	PLPPUPPP
a20 and food() and a	PQRPMPPP
a20 and food() comma #exactg	PHSPUPPP
a20 and food(-  cream	PJMVUPPP
a20 and food(-  roll	PPQPPPPP
a20 and food(-  toast	PVOPKPPP
a20 and food-) and a	PGPPZPPP
a20 and measure(-  fry	OTNPOPPP
a20 colon #01  apple	MPPPPSPP
a20 colon #02  egg	MOOPOZKP
a20 colon #exact  dry	PPPPPLUP
a20 colon detail ^ ^	LONPWPPP
a20 colon food(-  sauce	PYKPNPPP
a20 colon unknown3 ^ ^	OJWPPPPP
a20 comma #exact  chicken	PPPPPSNP
a20 comma #exact ^ ^	OPOPOMUR
a20 comma #w0  avocado	OPMPPVNO
a20 comma a  roll	LPPPNXNP
a20 comma chatter  #exactg	XPKPNPPP
a20 comma chatter  #w0half	UPMPOPPP
a20 comma chatter  a	XPKPNPPP
a20 comma chatter  chopped	JPWPOPPP
a20 comma chatter  cold	UPLPOPPP
a20 comma chatter  frozen	OPXPJPPP
a20 comma chatter  restaurant	JPXPOPPP
a20 comma chatter  room	KPUPPPPP
a20 comma chatter  salted	MOLPXPPP
a20 comma chatter  sliced	MPUPNPPP
a20 comma chatter with meat	LPOPUPPP
a20 comma chatter(-  potato	NXNOOPOO
a20 comma detail  #w1	UPNPNPPP
a20 comma detail  a	LVOPPPPP
a20 comma detail  added	OONPUPPP
a20 comma detail  egg	IOYPPPPP
a20 comma detail  for	GPTPVPPP
a20 comma detail  frozen	OOHPYPPP
a20 comma detail  meal	MONPVPPP
a20 comma detail  meat	OPVPKPPP
a20 comma detail  noodle	OOUPMPPP
a20 comma detail  not	MPPXLPPP
a20 comma detail  rice	OXLPMPPP
a20 comma detail colon #exactg	OPWPKPPP
a20 comma detail comma black	OPKPVPPP
a20 comma detail comma fat	PPLPTPPP
a20 comma detail comma restaurant	PPMPSPPP
a20 comma detail comma which	OPIPXPPP
a20 comma detail(-  onion	PJWPPPPP
a20 comma detail(-  salmon	OXMONOOP
a20 comma food()  #exactg	QZKOLPPP
a20 comma food()  #w1	PKXPNPPP
a20 comma food()  covered	ONUPNPPP
a20 comma food()  energy	KWOPPPPP
a20 comma food()  filled	PLWPNPPP
a20 comma food()  had	YNIPPPPP
a20 comma food()  rolled	PLVPOPPP
a20 comma food()  was	YMLPOPPP
a20 comma food()  wrapped	ONXPLPPP
a20 comma food() colon #exactg	OSNPPPPP
a20 comma food() comma #02	PWLPNPPP
a20 comma food() comma vegetable	POOPSPPP
a20 comma food() with side	RTLPNPPP
a20 comma food(-  bun	PMKPYPPP
a20 comma food(-  sandwich	OWMPNPPP
a20 comma food(- and vegetable	PUMPNPPP
a20 comma food2  only	OPKPVPPP
a20 comma food2  removed	NOXPLPPP
a20 comma food3 ^ ^	NNPPUPPP
a20 comma food3 comma homemade	OONPTPPP
a20 comma measure  rice	OOOPOVOO
a20 comma measure  whey	PPNPPSPP
a20 comma unknown1  added	HPOPYPPP
a20 comma unknown1  dressing	MPPPSPPP
a20 comma unknown3  #exactg	H_LPNPPP
a20 line food() line #exactg	PVLPOPPP
a20 line unknown3  #exactg	K[MONPPP
a20 line unknown3 ^ ^	KWOPOPPP
a20 stop detail(-  egg	PSMPPPPP
a20 stop food()  #exactg	P^IPKPPP
a20 stop food()  was	MUOPPPPP
a20 stop food() ^ ^	NSLPTPPP
a20 stop food(-  noodle	PKUPPPPP
a20 with #01  st	TPPPPMPP
a20 with a  bagel	MPPPQRPP
a20 with a  brioch	MPPPOUPP
a20 with a  bun	OPPPOTPP
a20 with a  cooky	LPPPPVPP
a20 with a  crisp	LPPPPTPP
a20 with a  english	VPPPOKPP
a20 with a  friend	UPPPPLOP
a20 with a  grain	UPPPPLPP
a20 with a  kaiser	MPPPNUPP
a20 with a  nutshell	VPPPPKPP
a20 with a  plain	NPPPOUPP
a20 with a  potato	MPPPVMPP
a20 with chatter ^ ^	UNSOMPOO
a20 with chatter line #exactg	LPVPOPPP
a20 with detail  beef	NMQPTPPP
a20 with detail  chicken	OK[PLPPP
a20 with detail  creamy	OPMPVPPP
a20 with detail  dressing	OOOPTPPP
a20 with detail  egg	[KMPOPPP
a20 with detail  pork	QJUORPPP
a20 with detail  vegetable	OWKPOPPP
a20 with detail(-  chocolate	PKVPOPPP
a20 with detail(-  chutney	PVLPOPPP
a20 with detail(-  ginger	PKUPPPPP
a20 with detail(-  milk	PQLPTPPP
a20 with detail(-  rice	OYMPMOPP
a20 with food()  baked	PKUPPPPP
a20 with food()  carrot	OJYPOPPP
a20 with food()  dip	PWKPOPPP
a20 with food()  filling	OKWPOPPP
a20 with food()  hill	VNMPOPPP
a20 with food()  hummus	PKVPOPPP
a20 with food()  inside	OKVPPPPP
a20 with food()  onion	PMTPOPPP
a20 with food()  pea	OKWPOPPP
a20 with food()  street	XNMPNPPP
a20 with food()  to	NXMPNPPP
a20 with food()  topping	PXIPPPPP
a20 with food() and #02	RSLPOPPP
a20 with food() and a	OWNPMPPP
a20 with food() and carrot	PKWPOPPP
a20 with food() and cauliflower	PJWPOPPP
a20 with food() and coconut	PWJPOPPP
a20 with food() and egg	PG[POPPP
a20 with food() and her	WKOPPPPP
a20 with food() and honey	POLPUPPP
a20 with food() and hummus	OMUPOPPP
a20 with food() and kimchi	PMTPPPPP
a20 with food() and meat	PLQPSPPP
a20 with food() and milk	OLVPOPPP
a20 with food() and red	ONSPOPPP
a20 with food() and salsa	PLVPNPPP
a20 with food() and tomato	ONSPPPPP
a20 with food() and yogurt	PWJPOPPP
a20 with food() comma #exactg	PLKPYPPP
a20 with food() comma cheese	PNKPWPPP
a20 with food() comma egg	POUPLPPP
a20 with food() comma fat	PONPSPPP
a20 with food() comma rice	OMVPNPPP
a20 with food() with light	PRIPUPPP
a20 with food() with side	OUMPOPPP
a20 with food() with top	MZJPNPPP
a20 with food(-  beer	PMTPOPPP
a20 with food(-  belly	PLUPOPPP
a20 with food(-  cake	PLUPOPPP
a20 with food(-  chutney	PVLPOPPP
a20 with food(-  cream	PTJPSPPP
a20 with food(-  curry	PWJPOPPP
a20 with food(-  dal	PIXPOPPP
a20 with food(-  dressing	PUHPSPPP
a20 with food(-  jelly	PVLPNPPP
a20 with food(-  pok	PLUPPPPP
a20 with food(-  pork	PLUPOPPP
a20 with food(-  ring	PTMPPPPP
a20 with food(- and onion	PMUPOPPP
a20 with food-)  #exactg	OJNO\\OOO
a20 with food2  bread	NNVPNPPP
a20 with food2 comma #exactg	POLPVPPP
a20 with food3  sauce	NXLPNPPP
a20 with food3 and a	PTMPPPPP
a20 with measure ^ ^	XOOPOONO
a20 with unknown3  after	XMLPPPPP
a20 with unknown3  sugar	NXJPPPPP
a21  #0.02   kcal	LOPPOOPW
a21  #0/00  ^ ^	TNOONUMO
a21  #01   #exactg	NOPPNPUP
a21  #01   cake	NOPPPVMP
a21  #01   daifuku	UPPPPKPP
a21  #01   egg	OPPPPXIP
a21  #01   naan	PPPPPTLP
a21  #01  ^ ^	ONSONVOO
a21  #01size   #exactg	PPPPOMUP
a21  #02   #03	OOPPPMVP
a21  #02   #04	JPPPPTRP
a21  #02   #exactg	QNPPNNVP
a21  #02   a	OPPPPULP
a21  #02   at	KOPPPXOP
a21  #02   bacon	OOPPPUMP
a21  #02   bag	PPPPWLNP
a21  #02   banana	WRPPPGPP
a21  #02   before	VPOPOPLP
a21  #02   chicken	MNPPPUPP
a21  #02   chip	LNPPPVPP
a21  #02   clock	VPPPOLOP
a21  #02   cream	VNPPPLPP
a21  #02   egg	NOPPOYLP
a21  #02   filled	LOPPPUPP
a21  #02   ham	OVPPPLOP
a21  #02   milk	OPPPRJVP
a21  #02   mix	PPPPPVJP
a21  #02   noodle	MVPPPITP
a21  #02   omelette	PWPPPIPP
a21  #02   onion	NPPPPUMP
a21  #02   pizza	QYPPPFPP
a21  #02   ring	OPPPOWKP
a21  #02   roti	NPPPO]GP
a21  #02   sorry	XPPPPHPP
a21  #02   thi	UPPPPKPP
a21  #02  ^ ^	ONROPTOO
a21  #02  and a	OOPPSPOP
a21  #02  comma #exactg	OPPPNMWP
a21  #02 colon  am	TOPPPNPP
a21  #02 stop ^ ^	VPPPONMP
a21  #03   chocolate	PVPPPJPP
a21  #03   cold	PVPPPJPP
a21  #03   energy	IWPPPPPP
a21  #03   flight	VNPPPLPP
a21  #03   meal	PXPPPHPP
a21  #03   run	WOPPPJPP
a21  #03   white	UOPPPMPP
a21  #03  and aunitglass	KPPPPUPP
a21  #04   #04	OOUPOOOP
a21  #04   #exactml	IVPPTNPP
a21  #04   aged	KVPPPOPP
a21  #04   cold	KWPPPOPP
a21  #04   fast	UMPPPOPP
a21  #04   rice	LVPPPNPP
a21  #04   soup	NVPPPMPP
a21  #04  ^ ^	MMPOQYNO
a21  #05   #05	KOPPMVUP
a21  #05   kcal	KOPPPOPW
a21  #05   milk	MVPPQMPP
a21  #05   st	XLPPPMPP
a21  #05  ^ ^	PMVOLRNR
a21  #exact   #exactg	XPPPLMRO
a21  #exact   carrot	JPPPPWOP
a21  #exact   energy	VPPPPKPP
a21  #exact   ground	KPPPPVPP
a21  #exact   lentil	OPPPPKWP
a21  #exact   no	TPPPPJTO
a21  #exact   orange	KPPPPUPP
a21  #exact   salad	MPPPOMWP
a21  #exact   sandwich	VPPPPJPP
a21  #exact  ^ ^	OOOPQTMQ
a21  #exact comma  #exactg	OPPPONVO
a21  #unit   #exactg	OOPPPNUP
a21  #unit   #unitglass	PPPPPJWP
a21  #unit   #unitserving	NOPPPUNP
a21  #unit   at	LJPPPZPP
a21  #unit   corn	OVPPPHSP
a21  #unit   juice	POPPPNTP
a21  #unit   meal	PYPPPGPP
a21  #unit   nugget	NPPPPWLP
a21  #unit   oil	OJPPPVQP
a21  #unit   pie	PPPPPULP
a21  #unit   rice	POPPPWKP
a21  #unit   salt	PUPPPKPP
a21  #unit   syrup	OONPOWNO
a21  #unit   tea	OPPPPNTP
a21  #unit  ^ ^	LOOOQSQQ
a21  #unit  and a	NTPPPSKP
a21  #unit  comma finely	PNPPPRPP
a21  #unit  with cob	PPPPPUKP
a21  #unit and ^ ^	PPPPPMUP
a21  #unit with ^ ^	MPOPNNYP
a21  #w0   at	VPOPPPLP
a21  #w0   chicken	MMOPVSNP
a21  #w0   fried	MVPPPMPP
a21  #w0   rice	PPOPNXLP
a21  #w0  ^ ^	UMTONRJP
a21  #w0  comma i	MPPPPUPO
a21  #w0 with ^ ^	NOOPONWP
a21  #w1   #unittablespoon	MPPPPTPP
a21  #w1   #w1	ZPOPNLMP
a21  #w1   bean	XPPPPIPP
a21  #w1   biscuit	VPPPPKPP
a21  #w1   sugar	NPVPOOMP
a21  #w1size   sweet	PPPPPVKP
a21  #w2   kiss	UPPPPKPP
a21  #w2   omelette	NXPPPKPP
a21  #w2   sugar	POWPMONP
a21  #w2   饺子	OUPPPLPP
a21  #w2  with a	SOPPPNPP
a21  #w3   #w2	VNPPONOP
a21  #w3   #w3	TOPPPMPP
a21  #w3   nugget	XPPPPHPP
a21  #w3   rice	M\\PPPHPP
a21  #w3   shrimp	NOPPPTPP
a21  #w3   soup	OSPPSKOP
a21  #w3  ^ ^	PKOOOQWO
a21  #w3 and ^ ^	MLPOSVOP
a21  a   #02	LPPPPUPP
a21  a   #03	IPPPPWPP
a21  a   #04	LPPPPUPP
a21  a   #exactg	YPPPPHPP
a21  a   #exactoz	HPPPPXPP
a21  a   #w2	KPPPPUPP
a21  a   affair	UPPPPKPP
a21  a   bagel	IPPPPWPP
a21  a   bar	JPPPPVPP
a21  a   bowl	DPPPP]OP
a21  a   breakfast	XPPPPIPP
a21  a   burrito	UPPPPLPP
a21  a   caesar	JPPPPWPP
a21  a   chocolate	IPPPPWPP
a21  a   croissant	IPPPPWPP
a21  a   dinner	WPPPPJPP
a21  a   fillet	KPPPPVPP
a21  a   for	TPPPONPP
a21  a   from	OPPPPQPP
a21  a   herring	XPPPPIPP
a21  a   lunch	UPPPPKPP
a21  a   mayonnaise	UPPPPKPP
a21  a   plate	KPPPPSRP
a21  a   quesadilla	KPPPPUPP
a21  a   rice	SPPPPMPP
a21  a   salad	HPPPPXPP
a21  a   scone	MPPPPTPP
a21  a   shaped	SPPPPMPP
a21  a   slice	IPPPPTSP
a21  a   steak	KPPPPVPP
a21  a   turkey	JPPPPVPP
a21  a   waffle	TPPPPLPP
a21  a  and a	JPPPOXPP
a21  a  and like	LPPPPTPP
a21  a  and some	MPPPPNUP
a21  a  comma no	VPPPPJPP
a21  a  stop a	VPPPPKPP
a21  a  with my	UPPPPKPP
a21  a  with shrimp	LPPPPUPP
a21  a with ^ ^	NOPPQLWP
a21  asize   potato	OPPPPRPP
a21  asize  ^ ^	ROOPOTNP
a21  aunit   #exactg	VOPPPJPP
a21  aunit   noodle	KPPPPVPP
a21  aunit   sub	PUPPPLPP
a21  aunit   yogurt	LPPPPUPP
a21  aunit  ^ ^	QOOPPRPO
a21  chatter   #01	OUOPMPPP
a21  chatter   #05	[JOPLPPP
a21  chatter   #unititem	YHPPPPPP
a21  chatter   #w0half	SROPLPPP
a21  chatter   #w0shared	IVPPQPPP
a21  chatter   #w2	MNPPUPPP
a21  chatter   aka	KUPPPPPP
a21  chatter   at	MSPPPPPP
a21  chatter   cheese	FTPRUPPP
a21  chatter   coffee	ZHPPNPPP
a21  chatter   eat	JVPPPPPP
a21  chatter   energy	ZGPPPPPP
a21  chatter   flake	LPWPMPPP
a21  chatter   for	VIUPLPPP
a21  chatter   from	HXPPPPPP
a21  chatter   green	IXPPOPPP
a21  chatter   i	VLPPOPPP
a21  chatter   lunch	VOPLOPPP
a21  chatter   meal	ZIPPNPPP
a21  chatter   no	JNYPNPPP
a21  chatter   nonfat	KUPPPPPP
a21  chatter   okra	NUPPMPPP
a21  chatter   parotta	KUPPPPPP
a21  chatter   rican	KPPPVPPP
a21  chatter   rice	VMOPOPPP
a21  chatter   salad	VGPPTOPP
a21  chatter   sauce	VPLPOPPP
a21  chatter   soup	XHPPPPPP
a21  chatter   stall	SOPPNPPP
a21  chatter   tea	YGPPRPPP
a21  chatter   to	XIPPOPPP
a21  chatter   toast	YHPPPPPP
a21  chatter   today	UMPPNPPP
a21  chatter   tomato	TNOPOPPP
a21  chatter   up	XNNPMPPP
a21  chatter   was	VNOPNPPP
a21  chatter   wine	YKPPMPPP
a21  chatter  stop my	IWPPPPPP
a21  chatter comma ^ ^	PNOMWPPP
a21  chatter with  curd	UPPPLPPP
a21  chatter with and sweet	KPUPOPPP
a21  chatter()   energy	XJPPPOPP
a21  chatter()  ^ ^	VONOQOOO
a21  chatter(-   #exactg	MPVPMOPP
a21  chatter(-  colon egg	VJPPPPPP
a21  detail   #02	WRKPMPPP
a21  detail   #03	KPUPPPPP
a21  detail   #exactml	NKSQSPPP
a21  detail   #unitbowl	MVNPOPPP
a21  detail   #unitcup	QSPPMPPP
a21  detail   #unititem	JUOPRPPP
a21  detail   a	XHPPPPPP
a21  detail   almond	UQKPOPPP
a21  detail   am	OPVPKPPP
a21  detail   bread	KTRPPPPP
a21  detail   cabbage	LWOPOPPP
a21  detail   chili	ULPPPPPP
a21  detail   chocolate	LOMPXPPP
a21  detail   cream	MXOPKPPP
a21  detail   dinner	NNOPUPPP
a21  detail   drink	NNOPUPPP
a21  detail   energy	JSNPUPPP
a21  detail   filled	KVOPQPPP
a21  detail   for	UNNPPPPP
a21  detail   juice	QMNPTPPP
a21  detail   large	PPVPJPPP
a21  detail   latte	PNNPUPPP
a21  detail   lemon	OTMTMPPP
a21  detail   lowsugar	OOLPVPPP
a21  detail   min	YOKPMPPP
a21  detail   mince	NRPPPPPP
a21  detail   my	YLLPPPPP
a21  detail   no	MTRPMPPP
a21  detail   oat	JRLPWPPP
a21  detail   pie	UKPPPPPP
a21  detail   raw	OPWPJPPP
a21  detail   shrimp	NTNPPPPP
a21  detail   stirfry	PLMPWPPP
a21  detail   sugar	PQHPWPPP
a21  detail   tea	KUOPRPPP
a21  detail   vegetable	TMPPOPPP
a21  detail   water	LZNNNPPP
a21  detail   watermelon	OQJPWPPP
a21  detail   yogurt	MWPPMPPP
a21  detail  and rice	VJPPPPPP
a21  detail  comma #exactg	GWOPTPPP
a21  detail  comma #unitcup	UKRPNPPP
a21  detail  comma no	LSNPTPPP
a21  detail  with a	ULOPPPPP
a21  detail  with brisket	JVPPPPPP
a21  detail  with sugar	WOMPMPPP
a21  detail comma  rice	UPNPMPPP
a21  detail with  milk	YOKPMPPP
a21  detail with  oil	VOLPOPPP
a21  detail with  sugar	VPLPNPPP
a21  detail with  walnut	KPXPMPPP
a21  detail with  water	XPKPNPPP
a21  detail with  wine	VOMPOPPP
a21  detail with ^ ^	PNUPNPPP
a21  detail()  ^ ^	HWTPPOOP
a21  detail(-   #01	PXMPKPPP
a21  detail(-   #exactg	OPXPLOOP
a21  detail(-   #unitslice	PUMPOPPP
a21  detail(-   almond	PMSPQPPP
a21  detail(-   bean	OZKPMPPP
a21  detail(-   chip	PQJPUPPP
a21  detail(-   from	MPRPQPPP
a21  detail(-   fry	PQPPOPPP
a21  detail(-   kale	PWMPLPPP
a21  detail(-   salad	PLMPXPPP
a21  detail(-   soup	OKQPVPPP
a21  detail(-   tea	PTOPMPPP
a21  detail(-   toast	PVNPLPPP
a21  detail(-  and #exactg	OPSPOPPP
a21  detail(-  with milk	PNKPWPPP
a21  energy   box	LOPPPMPW
a21  energy   breakfast	NOPPPLPX
a21  energy   meal	OOPPPUPN
a21  food()   #0/003/4	PQLPTPPP
a21  food()   #03	KTNPTPPP
a21  food()   #exactg	JUQPPPPP
a21  food()   #unitbowl	PSNPPPPP
a21  food()   #w0half	RORPMPPP
a21  food()   a	LVNPPPPP
a21  food()   apple	QULPOPPP
a21  food()   as	ZGPPPPPP
a21  food()   at	ULSPMPPP
a21  food()   avocado	OROPPPPP
a21  food()   bacon	UIRPQPPP
a21  food()   ball	TJOPSPPP
a21  food()   bar	NNMPVPPP
a21  food()   basil	LNVPPPPP
a21  food()   bc	LSTPMPPP
a21  food()   bean	OPRPOPPP
a21  food()   because	KUPPPPPP
a21  food()   beef	OMUPOPPP
a21  food()   before	OPTPMPPP
a21  food()   bhaji	OSPPNPPP
a21  food()   boiled	MTPPOPPP
a21  food()   bread	LQUPNPPP
a21  food()   breast	WIPPPPPP
a21  food()   broth	NMVPOPPP
a21  food()   burger	KUNPSPPP
a21  food()   butter	MTRPMPPP
a21  food()   came	UKNQQPPP
a21  food()   carrot	PNUPMPPP
a21  food()   cauliflower	OKYPLPPP
a21  food()   chia	PKVPPPPP
a21  food()   choy	PSPPMPPP
a21  food()   coconut	MTNPPPPP
a21  food()   coke	NULPPPPP
a21  food()   congee	MSPPPPPP
a21  food()   cream	PUSPHPPP
a21  food()   cucumber	ORSPMPPP
a21  food()   curry	LVOPOPPP
a21  food()   dal	MTOPPPPP
a21  food()   died	VJPPPPPP
a21  food()   dried	PSQPLPPP
a21  food()   durian	UKPPPPPP
a21  food()   eye	ULOPPPPP
a21  food()   first	MSPPPPPP
a21  food()   fish	OOWPKPPP
a21  food()   flake	PSQPMPPP
a21  food()   for	TRPPJPPP
a21  food()   garlic	PXNPJPPP
a21  food()   green	OXRPHPPP
a21  food()   had	PVNPLPPP
a21  food()   hot	JVQPOPPP
a21  food()   kid	UINPTPPP
a21  food()   kimbap	SMPPPPPP
a21  food()   kimchi	LUOPPPPP
a21  food()   lettuce	PVPPJPPP
a21  food()   lol	UPPLPPPP
a21  food()   lunch	JYOPOPPP
a21  food()   mani	VJQPOPPP
a21  food()   mask	VMNPPPPP
a21  food()   mei	QIPPWPPP
a21  food()   milk	KOPPVPPP
a21  food()   morning	LTOPRPPP
a21  food()   noodle	NQVPKPPP
a21  food()   o	PLWPMPPP
a21  food()   oat	OIOPYPPP
a21  food()   olive	OSVPIPPP
a21  food()   orange	OUNPMPPP
a21  food()   out	IWPPPPPP
a21  food()   over	TLRPNPPP
a21  food()   pepper	OPSPNPPP
a21  food()   pickle	PTNPOPPP
a21  food()   pilate	RNUPLPPP
a21  food()   pork	LQVPNPPP
a21  food()   pot	UJPPQPPP
a21  food()   prep	PVPPJPPP
a21  food()   protein	NMVPPPPP
a21  food()   rasam	PJTPRPPP
a21  food()   red	KWOPOPPP
a21  food()   rice	OUKPSPPP
a21  food()   romaine	NWNPMPPP
a21  food()   run	QMTPMPPP
a21  food()   sabrina	UNNOPPPP
a21  food()   salsa	OPVPLPPP
a21  food()   sambal	PTMPOPPP
a21  food()   sandwich	TGNPXPPP
a21  food()   sauce	QUQPJPPP
a21  food()   seed	ORTPKPPP
a21  food()   shrimp	OVPPJPPP
a21  food()   smoothy	PJNPXPPP
a21  food()   soup	MSOPQPPP
a21  food()   sushi	LUPPOPPP
a21  food()   taco	OQPPPPPP
a21  food()   tamagoyaki	VJRPOPPP
a21  food()   tea	QRMOQPPP
a21  food()   tomato	NPVPLPPP
a21  food()   trimming	PPNPSPPP
a21  food()   us	UKPPPPPP
a21  food()   vegetable	NSQPOPPP
a21  food()   verde	PVLPNPPP
a21  food()   was	VMPNOPPP
a21  food()   weekend	SMPPPPPP
a21  food()   wrap	MMMPXPPP
a21  food()   完	WOOPLPPP
a21  food()  and a	NTOPOPPP
a21  food()  and fried	LPUPPPPP
a21  food()  colon #02	UKPPPPPP
a21  food()  comma #exactg	MRRPOPPP
a21  food()  comma egg	SPIPTPPP
a21  food()  stop a	YJPPNPPP
a21  food()  with #unitslice	LQOPTPPP
a21  food()  with chicken	KUNPRPPP
a21  food()  with cucumber	LTPPPPPP
a21  food()  with my	TLPPPPPP
a21  food()  with pork	LTPPPPPP
a21  food()  with repeat	WIPPPPPP
a21  food() and  a	UNLPQPPP
a21  food() and  black	PLTPQPPP
a21  food() and  cherry	PTMPPPPP
a21  food() and  potato	MSNPRPPP
a21  food() and  roll	JVOPPPPP
a21  food() comma  #w0two	PPQPPPPP
a21  food() comma  beet	NPWOLPPP
a21  food() comma  chicken	MRNPSPPP
a21  food() comma  coconut	PJVPPPPP
a21  food() comma  for	POVPJPPP
a21  food() comma  had	LROPSPPP
a21  food() comma  honey	PQOPPPPP
a21  food() comma  roll	KUPPPPPP
a21  food() comma  stuck	UKPPPPPP
a21  food() comma  vegetable	PQJPUPPP
a21  food() comma ^ ^	UMOPPPPP
a21  food() comma and a	LPUOPPPP
a21  food() comma and mozzarella	POWPJPPP
a21  food() comma colon carrot	PPMPSPPP
a21  food() comma comma carrot	PJVPPPPP
a21  food() comma with side	PPUPKPPP
a21  food() line  pm	MUPOPPPP
a21  food() with  again	TMPPPPPP
a21  food() with  egg	ISOPUPPP
a21  food() with  lol	UOPMPPPP
a21  food() with  milk	KUOPRPPP
a21  food() with  onion	UPOPLPPP
a21  food() with  pod	VLOOPPPP
a21  food() with  room	MSPPPPPP
a21  food() with  strawberry	KUPPPPPP
a21  food() with  toast	IVPPPPPP
a21  food() with and a	KUOPQPPP
a21  food() with and gravy	VPOPKPPP
a21  food(-   #01	OWLPOPPP
a21  food(-   bagel	PKNPWPPP
a21  food(-   bowl	OJPPWPPP
a21  food(-   brown	RKVPMPPP
a21  food(-   caper	PVPPJPPP
a21  food(-   cheese	PVPPKPPP
a21  food(-   easy	PUNPOPPP
a21  food(-   from	LYMPOPPP
a21  food(-   hot	PVOPLPPP
a21  food(-   iced	PTMPOPPP
a21  food(-   ikan	PLUPOPPP
a21  food(-   is	TLPPPPPP
a21  food(-   latte	NPOPUPPP
a21  food(-   lowsugar	PNRPPPPP
a21  food(-   oatmeal	PKPPUPPP
a21  food(-   pie	PNVPMPPP
a21  food(-   pita	PIPPWPPP
a21  food(-   potato	OTQPLPPP
a21  food(-   raisin	PKUPPPPP
a21  food(-   rice	OTIPTPPP
a21  food(-   small	OYOPJPPP
a21  food(-   strawberry	PSSPKPPP
a21  food(-   swiss	PMUPNPPP
a21  food(-   tea	SKOPSPPP
a21  food(-   while	XJOPPPPP
a21  food(-  and #w1	MUNPPPPP
a21  food(-  and a	MSNPSPPP
a21  food(-  and ketchup	PLUPPPPP
a21  food(-  and onion	PJNPYPPP
a21  food(-  comma #exactg	OQLPUPPP
a21  food(-  line #exactg	PTNPOPPP
a21  food(-  stop i	IYPPPPPP
a21  food(-  with a	NNQPTPPP
a21  food(-  with chicken	ONKPXPPP
a21  food(-  with wheat	PNMPUPPP
a21  food(- and  crisp	PTOPMPPP
a21  food(- and  while	JWPPPPPP
a21  food(- and ^ ^	OQSPNPPP
a21  food-)   #exactg	QOUPLPPP
a21  food-)   at	PLJP[PPP
a21  food-)   bean	PUPPKPPP
a21  food-)   broccoli	PYPPGPPP
a21  food-)   fry	PLPPTPPP
a21  food-)   green	PKOPVPPP
a21  food-)   it	PPTPLPPP
a21  food-)   lime	PUPPKPPP
a21  food-)   naan	PWPPIPPP
a21  food-)   palya	PLOPVPPP
a21  food-)   potato	PLMPWPPP
a21  food-)   tomato	PKLPZPPP
a21  food-)   whole	PPRPNPPP
a21  food-) with and spinach	PPVPKPPP
a21  food1   #03	VKPPPPPP
a21  food1   beef	IXPPPPPP
a21  food1   sandwich	JWPPPOPP
a21  food2   #03	ZHOPPPPP
a21  food2   #exactg	IWPPPPPP
a21  food2   at	SMOPSPPP
a21  food2   bagel	MTPPPPPP
a21  food2   bar	MSPPPPPP
a21  food2   boiled	JWPPOPPP
a21  food2   cake	IXPPPPPP
a21  food2   macaron	UKPPPPPP
a21  food2 comma ^ ^	MQNPUPPP
a21  food2 with  cream	MNUPPPPP
a21  food3   #01	OVNPMPPP
a21  food3   beef	UKPPPPPP
a21  food3   by	JVPPPPPP
a21  food3   from	NNUPOPPP
a21  food3   home	NOVPMPPP
a21  food3   rice	PYOPJPPP
a21  food3   salad	OZOPIPPP
a21  food3   tang	OOUPMPPP
a21  food3   tea	KRNPVPPP
a21  food3   tomato	OWQPIPPP
a21  food3  ^ ^	VNOOQOOO
a21  food3 comma  chicken	NOWPMPPP
a21  food3 comma ^ ^	NRIPXPPP
a21  food3 with  milk	OQUPKPPP
a21  food3 with ^ ^	NLSPTPPP
a21  measure   #01	NPNPMOYO
a21  measure   #unitbite	PWOPOOLP
a21  measure   at	JQPPPSRP
a21  measure   cap	OJPPPXPP
a21  measure   cappuccino	NOPPOVNP
a21  measure   coffee	NNPPRSOP
a21  measure   dal	MXOPNMPP
a21  measure   delite	OLPPPUPP
a21  measure   frappuccino	NPPPLQVP
a21  measure   fry	PPOPNVNP
a21  measure   halo	MNPPPTPP
a21  measure   latte	OLPPQZKP
a21  measure   meal	PSPPRLNP
a21  measure   pizza	KNPPPXPP
a21  measure   protein	NUNPPOPP
a21  measure   red	PPPPOULP
a21  measure   rice	OOOPPZIO
a21  measure   roasted	NPPPPUNP
a21  measure   seat	VPOPNNOO
a21  measure   sub	PUPPPKPP
a21  measure   sweet	ONKPPSUP
a21  measure   walnut	PPTPLPPP
a21  measure   wine	OYPPPHPP
a21  measure   yogurt	VMPPPNPP
a21  measure  ^ ^	LQOONSRR
a21  measure  and a	MOPPLRVP
a21  measure  with egg	NWPPPJPP
a21  measure and  apple	PPPPVPKP
a21  measure and ^ ^	PPOPNOVO
a21  measure with ^ ^	NORPONUP
a21  measure()  ^ ^	OLPPNUSO
a21  measure(-  ^ ^	PRMOUOOO
a21  seller   #unititem	NUPPPOPP
a21  seller   egg	ORPPPPPP
a21  seller   matcha	NSPPPPPP
a21  seller   nugget	WIPPPPPP
a21  seller  and a	KWPPPOPP
a21  unknown1   fish	VKPPOOPP
a21  unknown2   egg	WMOPMPPP
a21  unknown2   oatmeal	JVPPPPPP
a21  unknown2   tea	NMPPUPPP
a21  unknown2  and a	LOPPUPPP
a21  unknown2  with #exactg	UKPPPPPP
a21  unknown3   #01	LRTPNPPP
a21  unknown3   #exactg	KYOPNPPP
a21  unknown3   #unitpack	JYOPMPPP
a21  unknown3   #w0half	KUPPQPPP
a21  unknown3   bakery	JVPPPPPP
a21  unknown3   before	LTPPPPPP
a21  unknown3   chop	JWPPPPPP
a21  unknown3   cold	NLNPXPPP
a21  unknown3   frijole	LQTPPPPP
a21  unknown3   latte	JUPPQPPP
a21  unknown3   lunch	UKPPPPPP
a21  unknown3   milk	QIUPQPPP
a21  unknown3   nonfat	KVPPOPPP
a21  unknown3   ran	TLPPPPPP
a21  unknown3   salad	NUOPNPPP
a21  unknown3   salmon	MSPPPPPP
a21  unknown3   some	TPOPNPPP
a21  unknown3   soup	HZOPPPPP
a21  unknown3   strawberry	WLPPNPPP
a21  unknown3   toast	UKPPPPPP
a21  unknown3   vegetable	UKPPPPPP
a21  unknown3   빼고	UOOPNPPP
a21  unknown3   상추	NPSPOPPP
a21  unknown3  and #exactg	VJPPPPPP
a21  unknown3  stop #01	VKPPPPPP
a21  unknown3  with #01	JWPPPPPP
a21  unknown3 with  egg	JTPQQPPP
a21  unknown3 with  rice	IOTPUPPP
a21 and #01  ^ ^	MONPOZMO
a21 and #exact  ^ ^	OPPPPTOO
a21 and #w0  ^ ^	OONPOWOO
a21 and a   bagel	NPPPOUOP
a21 and a   that	\\PPPOGOP
a21 and a  ^ ^	KOOOM\\OO
a21 and aunit  ^ ^	NOOOOYNO
a21 and chatter  ^ ^	KXWOIOOO
a21 and detail   tea	OVOPLPPP
a21 and detail  ^ ^	PUROLOPP
a21 and detail  with nutella	JVPPPPPP
a21 and detail(-   pita	PLOPVPPP
a21 and food()   bun	PLPPTPPP
a21 and food()   roll	PHPPYPPP
a21 and food()   sandwich	PKPPVPPP
a21 and food()   wait	VOKPPPPP
a21 and food()   wrap	UKPPPPPP
a21 and food() stop ^ ^	LPUPOPPP
a21 and food() with  sauce	PKQPTPPP
a21 and food(-   #exactg	PTOPNPPP
a21 and food(-   at	OXOPJPPP
a21 and food(-   bagel	PNPPRPPP
a21 and food--  ^ ^	OPOOTOOO
a21 and unknown2  ^ ^	WNOPNOPP
a21 and unknown3  ^ ^	SJSPRPPP
a21 colon #01  ^ ^	LPOPSTOP
a21 colon detail ^ ^ ^	LONPWPPP
a21 colon food() comma comma lime	XMLPPPPP
a21 colon food3  ^ ^	OOQPQPPP
a21 colon measure  ^ ^	SOMPOSOP
a21 colon unknown3  ^ ^	MOWPNPPP
a21 colon unknown3 ^ ^ ^	OJWPPPPP
a21 comma #02  ^ ^	KNOOOPWR
a21 comma #04  ^ ^	VNOOOPOO
a21 comma #exact  comma #exactg	PPPPPWKP
a21 comma #exact ^ ^ ^	OPOPOMUR
a21 comma #unit  ^ ^	KOWPOTLO
a21 comma #w0   #w0half	WOOPOLRO
a21 comma #w0  and a	NOMPOXOO
a21 comma #w1   #w1	VPPPPLPP
a21 comma a  ^ ^	KPPPPQPU
a21 comma a  and a	IPPPOYOP
a21 comma chatter   for	MPNPVPPP
a21 comma chatter   mix	IPRPUPPP
a21 comma chatter   temperature	KPUPPPPP
a21 comma chatter  ^ ^	POVONOOP
a21 comma detail   #exactg	OWKPOPPP
a21 comma detail   dinner	IPKP]PPP
a21 comma detail   from	VPMPMPPP
a21 comma detail   over	ONXPKPPP
a21 comma detail and comma #exactg	PPIPXPPP
a21 comma detail comma  added	OOKPXPPP
a21 comma detail comma  my	OPXPJPPP
a21 comma detail comma  was	OPIPXPPP
a21 comma detail comma ^ ^	LOUORPPP
a21 comma detail comma comma #exactg	OPVPLPPP
a21 comma detail with  water	MPVPNPPP
a21 comma detail with and margarine	OONPUPPP
a21 comma detail(-   #exactg	OZMOLOOO
a21 comma detail(-  comma corn	PTMPOPPP
a21 comma detail(-  with egg	UKMPRPPP
a21 comma food()  comma #exactg	PPLPUPPP
a21 comma food()  comma oil	PRNPPPPP
a21 comma food()  comma which	PPPPQPPP
a21 comma food() and  baguette	PMMPVPPP
a21 comma food() and  filling	PMTPOPPP
a21 comma food() and comma #exactg	PMKPXPPP
a21 comma food() and comma cheese	PMOPUPPP
a21 comma food() and comma homemade	PMMPWPPP
a21 comma food() comma  chicken	PVLPNPPP
a21 comma food() comma ^ ^	RNSPMPPP
a21 comma food(-   #exactg	P_IPJPPP
a21 comma food(-   #exactml	PMSPPPPP
a21 comma food(-   under	PMUPOPPP
a21 comma food(-  ^ ^	OUKRROOP
a21 comma food(-  comma aloo	PQOPPPPP
a21 comma food(-  comma chicken	PXJPOPPP
a21 comma food(-  with side	PWIPPPPP
a21 comma food3 ^ ^ ^	NNPPUPPP
a21 comma measure   rice	OOPPPWNN
a21 comma measure  ^ ^	LNQOOQPU
a21 comma unknown1  comma which	MPPPTPPP
a21 line #02  ^ ^	NPPPPVNP
a21 line #02 stop  #exactg	UOPPONPP
a21 line #unit  ^ ^	NMOPPXOO
a21 line a  ^ ^	JPPPPXOP
a21 line food()  ^ ^	OSMPQPPP
a21 line measure  ^ ^	NOOPOVOO
a21 line unknown3 ^ ^ ^	KWOPOPPP
a21 stop #w0  ^ ^	NOOPOTSN
a21 stop a  ^ ^	HPPPOZPP
a21 stop detail(-   #exactg	OYMPMPOP
a21 stop detail(-  ^ ^	UTJPNPPP
a21 stop food()   #exactg	MVNPPPPP
a21 stop food()  ^ ^	SSJORPOP
a21 stop food() ^ ^ ^	NSLPTPPP
a21 stop food() with ^ ^	NXKPOPPP
a21 stop food(-   #exactg	PWMPNPPP
a21 stop food(-  ^ ^	OUKPRPPP
a21 with #unit  ^ ^	MOOPPWNP
a21 with a   at	LPPPPUPP
a21 with a   bagel	JPPPRUPP
a21 with a   base	WPPPOKPP
a21 with a   egg	KPPPOXPP
a21 with a   muffin	VPPPOKPP
a21 with a   roll	IPPPTTPP
a21 with a   salt	UPPPPLPP
a21 with a   tortilla	MPPPPUPP
a21 with a  ^ ^	LPOPUROP
a21 with aunit   oil	KPPPPVPP
a21 with aunit  ^ ^	KOOPOZOO
a21 with aunit  and a	IPOPPYPP
a21 with chatter   rice	MPWPMPPP
a21 with chatter ^ ^ ^	UNSOMPOO
a21 with detail   dressing	OPMPVPPP
a21 with detail   pork	IURPPPPP
a21 with detail  and a	LXMPOPPP
a21 with detail  and lime	OMVPOPPP
a21 with detail  comma lettuce	OOTPNPPP
a21 with detail(-  and feta	PUKPPPPP
a21 with detail(-  and plantain	PULPOPPP
a21 with food()   #03	SNMPSPPP
a21 with food()   a	OMWPMPPP
a21 with food()   bean	POSPOPPP
a21 with food()   cabbage	PJXPOPPP
a21 with food()   dinner	NKMP[PPP
a21 with food()   my	NUOPOPPP
a21 with food()  and a	KYMPOPPP
a21 with food()  with my	VMNPOPPP
a21 with food() and  butter	OTLPQPPP
a21 with food() and  cabbage	PWJPOPPP
a21 with food() and  corn	PJWPPPPP
a21 with food() and  cracker	NUNPOPPP
a21 with food() and  filling	PLVPOPPP
a21 with food() and  fried	UMOPOPPP
a21 with food() and  jelly	PWIPPPPP
a21 with food() and  pickle	PTJPSPPP
a21 with food() and  sugar	PZGPOPPP
a21 with food() and  tea	PWKPNPPP
a21 with food() and  vegetable	PLQPSPPP
a21 with food() and ^ ^	SRPONOPP
a21 with food() and comma #02	OLVPPPPP
a21 with food() and comma #exactg	PKMPXPPP
a21 with food() and with a	OLUPPPPP
a21 with food() and with it	OKWPPPPP
a21 with food() comma  added	PNKPXPPP
a21 with food() comma  crust	PNIPYPPP
a21 with food() comma ^ ^	RINPXPPP
a21 with food() comma comma #exactg	PLNPVPPP
a21 with food() comma comma ham	PPSPMPPP
a21 with food() with ^ ^	OKWPPPPP
a21 with food(-   inside	PNTPOPPP
a21 with food(-  and a	OXMPMPPP
a21 with food(-  and cheese	UJTPNPPP
a21 with food(-  and gravy	PLVPOPPP
a21 with food(-  and horseradish	PWJPPPPP
a21 with food(-  and potato	POTPNPPP
a21 with food(-  comma #exactg	PLOPUPPP
a21 with food(-  with side	PSMPPPPP
a21 with food-)  ^ ^	OLRPVOPP
a21 with food-) and  tea	OSNPQPPP
a21 with food-) and ^ ^	PURPJPPP
a21 with food-) comma ^ ^	PLOPVPPP
a21 with food--   #exactg	OLNPYOPP
a21 with food2  ^ ^	NTUOKPPP
a21 with food2 and comma thick	PPTPMPPP
a21 with food2 comma ^ ^	POLPVPPP
a21 with food3 and  milk	OMTPOPPP
a21 with measure ^ ^ ^	XOOPOONO
a21 with unknown3  ^ ^	QSOOOPPP
a22 false #0.002  food()	MTPPPPPP
a22 false #01  food()	RTPOMPOO
a22 false #01 stop food()	JXNPPPPP
a22 false #01 with food()	PTMPPPPP
a22 false #01size  food2	WKOPPPPP
a22 false #02  detail()	KXNPPPPP
a22 false #02 colon #01	SPPPQLPP
a22 false #02 with food(-	PULPPPPP
a22 false #04  chatter	PLOPVPPP
a22 false #04  food3	WJOPPPPP
a22 false #exact  food3	NUPPOPPP
a22 false #exact  seller(-	OVNOOOOO
a22 false #exact and food()	OWNPMPPP
a22 false #exact and food(-	PTNPOPPP
a22 false #exact comma detail(-	OWMOOOOO
a22 false #exact stop food()	OWLPOPPP
a22 false #unit  #05	SROPOOON
a22 false #unit  #exact	NOPPPMWP
a22 false #unit  food()	MTUONOOO
a22 false #unit  food(-	NQVONOOO
a22 false #unit  measure	QXOPOMNP
a22 false #w0  detail(-	OULPQPPP
a22 false #w0 with chatter	UONPOPPP
a22 false #w0 with food()	OSPPOPPP
a22 false #w1  chatter	YJOPOPPP
a22 false #w1  detail()	VIRPPPPP
a22 false #w1  food(-	NRTPNPPP
a22 false #w1  food3	LOVPOPPP
a22 false #w1 with food()	NOUPOPPP
a22 false #w2  detail()	WKOPPPPP
a22 false #w2  food(-	NTRPMPPP
a22 false #w2  unknown3	TMNOTOPP
a22 false #w3  #w4	UNOOPOOP
a22 false #w3  food()	OTMOQPPP
a22 false a  chatter(-	QTNOPOOO
a22 false a  food()	SOROPOOO
a22 false a  seller	KVPPPPPP
a22 false asize  food(-	IYNPPPPP
a22 false asize  unknown2	UMOPOPPP
a22 false asize  unknown3	ULPPPPPP
a22 false aunit  #02	OUPPPLPP
a22 false aunit  detail(-	MYNOOOOO
a22 false aunit  food()	QSRONOOO
a22 false aunit with food()	OMVPPPPP
a22 false chatter  #w5	VOPPPNOO
a22 false chatter  chatter	PMPPWOOO
a22 false chatter  chatter(-	PQOPQPPP
a22 false chatter  detail	PONNYOOO
a22 false chatter  energy	PNOPOOQS
a22 false chatter  food3	QNOOUOOO
a22 false chatter  seller	VOOOOOOO
a22 false chatter colon #01	MPPPPUPP
a22 false chatter colon #02	KOPPOYOP
a22 false chatter comma #exact	RPPPOKRR
a22 false chatter comma chatter	WONONOOO
a22 false chatter comma detail	PQLRRPPP
a22 false chatter stop detail	LSSPOPPP
a22 false chatter with aunit	TOOOPPOO
a22 false chatter with measure(-	ONVOOOPP
a22 false chatter()  food()	MROPRPPP
a22 false chatter()  food(-	PMKUUPPP
a22 false chatter(-  chatter--	RMIO]OOO
a22 false chatter(-  food-)	TOLOVONO
a22 false chatter(-  food--	ONMOYOOO
a22 false chatter(- and food-)	OKOOZOOO
a22 false detail  #w0	MOUPPROO
a22 false detail  detail	KQOSUOOO
a22 false detail  detail()	NRNPUOOP
a22 false detail  detail(-	NNJO]POP
a22 false detail  food()	MSFLaONO
a22 false detail  food(-	PPLOYOOO
a22 false detail  food1	ONNPWPOP
a22 false detail  food2	LRKOZOOO
a22 false detail  food3	JTLOWPOP
a22 false detail and detail	OMOOXOOP
a22 false detail and food2	NORPSPPP
a22 false detail and unknown2	NPUPNPPP
a22 false detail colon detail	OOIPZPPP
a22 false detail colon food(-	POKPWPPP
a22 false detail colon food2	NOLPXPPP
a22 false detail comma #unit	OPOPPPUM
a22 false detail comma #w0	OPOPPNTP
a22 false detail comma a	NPPPPNPU
a22 false detail comma detail	OOLPWPOO
a22 false detail comma detail(-	PLNPWPPP
a22 false detail comma food()	TPJPRPPP
a22 false detail comma measure	LOQOYOON
a22 false detail line food()	PVKPPPPP
a22 false detail with food()	MLQOYPOP
a22 false detail with food(-	OLPPVPPP
a22 false detail with unknown3	MOVPOPPP
a22 false detail()  detail	KVPPQPPP
a22 false detail()  detail(-	OTJPTPPP
a22 false detail()  food()	MPEO\`PPP
a22 false detail()  food(-	NQLPVPPP
a22 false detail()  food2	NOHP\\PPP
a22 false detail()  food3	NNKPZPPP
a22 false detail()  measure	PNOPOUPP
a22 false detail()  unknown3	NONPTPPP
a22 false detail() and detail	MONPVPPP
a22 false detail() comma detail	ROLPTPPP
a22 false detail(-  detail--	OONOWOOO
a22 false detail(-  food-)	NTKNYNNO
a22 false detail(-  food--	RLLOZOOO
a22 false detail(- and food-)	OIOPYPPP
a22 false food()  #0.02	XOPPMNOO
a22 false food()  #03	UNROKSNO
a22 false food()  #04	TOQOKNSO
a22 false food()  #05	TNMOLOWO
a22 false food()  #exact	ROOOONRR
a22 false food()  #unit	POPOMPUQ
a22 false food()  asize	NNOPNM[P
a22 false food()  aunit	NONPNTUN
a22 false food()  chatter	YOROKONO
a22 false food()  detail	VPPPLOOO
a22 false food()  energy	MNROKOVS
a22 false food()  food()	PPTOQOOO
a22 false food()  measure()	OMMO^OLO
a22 false food()  unknown1	YQPOIOOO
a22 false food() and aunit	SOOOOSNO
a22 false food() and chatter	XRPOKOOO
a22 false food() and measure(-	OOTPOOOO
a22 false food() and unknown1	[OOOJPPP
a22 false food() and unknown2	_LNOKOOO
a22 false food() colon #01	LONOMRZO
a22 false food() colon #02	NOOONTTO
a22 false food() colon food()	NSYPHPPP
a22 false food() colon food(-	OMVPNPPP
a22 false food() comma #02	SNNOOQKV
a22 false food() comma #exact	OPPPONMW
a22 false food() comma #w2	OPOPORKW
a22 false food() comma chatter	VMSONOOO
a22 false food() comma detail	PMVOPOOO
a22 false food() comma detail()	NNYPMPOO
a22 false food() comma food()	POUOQOOO
a22 false food() comma food(-	OQWOLOOP
a22 false food() comma food3	QPSOOOOO
a22 false food() comma seller	VNOPOPOP
a22 false food() comma unknown1	VONOOOOO
a22 false food() line detail	OYLPMPPP
a22 false food() line measure	NOOPOVOP
a22 false food() stop detail	XOKQLPPP
a22 false food() stop detail(-	N[KPMPPP
a22 false food() stop food()	OYNOLPPP
a22 false food() stop food(-	PXKPNPPP
a22 false food() stop unknown1	[OOOKOOO
a22 false food() stop unknown2	VNOPOPPP
a22 false food() with #02	KPOPO[OP
a22 false food() with #exact	PPPPPSMP
a22 false food() with #unit	VOOPPNNO
a22 false food() with #w1	MONONZOO
a22 false food() with a	OOOOUQOO
a22 false food() with chatter	TPKOTOOO
a22 false food(-  detail--	ONLO[OOO
a22 false food(-  food-)	SRONTNMN
a22 false food(-  food--	PLNO\\NNO
a22 false food(- and food--	NGNOcNOO
a22 false food-)  #02	QOQONROP
a22 false food-)  #05	SORPOONO
a22 false food-)  #unit	MORONQVN
a22 false food-)  #w2	XQOPQPHP
a22 false food-)  asize	UPOPNRLP
a22 false food-)  chatter	YRSOFOOO
a22 false food-)  chatter(-	RQTOLPOO
a22 false food-)  detail	TPSQJPOO
a22 false food-)  detail()	NSUPKPPP
a22 false food-)  food()	OPXOLOOO
a22 false food-)  food(-	QQTOLPOP
a22 false food-)  food1	SUMONPOO
a22 false food-)  food3	YOSOHPOO
a22 false food-)  macro	VPPPLPOP
a22 false food-)  measure	QPPOMPVN
a22 false food-)  unknown1	YOSOIOOO
a22 false food-)  unknown2	WRNOKPOO
a22 false food-)  unknown3	WQRNKPOO
a22 false food-) and #02	LOPPOZNO
a22 false food-) and chatter(-	PMPPUPPP
a22 false food-) and food()	PXMOMOOO
a22 false food-) and unknown1	[OPPHOPP
a22 false food-) and unknown2	[MNOMOOO
a22 false food-) colon #exact	OPOPONVN
a22 false food-) colon chatter	YONOLPOP
a22 false food-) colon food()	SLZOIOOO
a22 false food-) colon food(-	ONUOPPOP
a22 false food-) comma #02	RPOONYJO
a22 false food-) comma #unit	ROOOOLPV
a22 false food-) comma chatter	ZNMONOOO
a22 false food-) comma detail(-	OWQOLOOO
a22 false food-) comma food()	NUSOMOOO
a22 false food-) comma food(-	OUPOOOOO
a22 false food-) comma food3	MQRPSPPP
a22 false food-) comma measure	SNPOMOUO
a22 false food-) comma measure(-	OYLPNPPP
a22 false food-) comma unknown1	TOTOLOOO
a22 false food-) comma unknown2	UOOPOPPP
a22 false food-) comma unknown3	PUOONOOO
a22 false food-) line detail(-	OWMPNOPP
a22 false food-) stop chatter	XOMPNPPP
a22 false food-) stop food()	ORWOKOOO
a22 false food-) stop food(-	OZOOKPOO
a22 false food-) stop unknown3	KZOONPPO
a22 false food-) with #02	OONPOWMP
a22 false food-) with #exact	OPOPPZIO
a22 false food-) with #unit	POOPPYKN
a22 false food-) with #w0	ONNPOYNO
a22 false food-) with asize	OOOOPUOO
a22 false food-) with chatter	\\MPOKOOO
a22 false food-) with chatter(-	RTMOOOPP
a22 false food-) with food()	TNUONOOO
a22 false food-) with food1	NQXOKPPO
a22 false food-) with food2	QQUOMOOO
a22 false food-) with food3	WLOOQOPO
a22 false food-) with measure	XNQONNNO
a22 false food-) with unknown1	ZNNPKPOP
a22 false food-) with unknown2	VPNONOOO
a22 false food-) with unknown3	UKTONOOO
a22 false food1  detail	QKPPUPPP
a22 false food1  food()	SMLOUPPP
a22 false food1  food2	RLNOVOOP
a22 false food1 comma food3	OONPUPPP
a22 false food1 with food()	UKOPSPPP
a22 false food2  #unit	OPOPRLXL
a22 false food2  detail()	OKOPXPOP
a22 false food2  food()	NPPOUPOO
a22 false food2  food2	KOSOVPOP
a22 false food2  measure	ONNPXPNO
a22 false food2  unknown2	MONPXPPP
a22 false food2 and chatter	MOOPWPPP
a22 false food2 and food()	OJUPSPPP
a22 false food2 colon food3	OOUPNPPP
a22 false food2 comma #unit	OPPPPRTL
a22 false food2 comma food1	NPOPTPPP
a22 false food2 with food()	PLOOWPPP
a22 false food3  #01	PPOPQUKO
a22 false food3  #03	VOPPPONP
a22 false food3  #04	MOUPQPOP
a22 false food3  food()	QOOOTPOP
a22 false food3  food2	PNOPTPPP
a22 false food3  food3	QOKOYOOO
a22 false food3 comma #w0	NPPPPOUO
a22 false food3 comma food()	PHWPRPPP
a22 false food3 stop food()	TKRPOPPP
a22 false food3 with food()	OJSPTPPP
a22 false measure  #03	PPOPVNNP
a22 false measure  food3	KYRPLPPP
a22 false measure  measure	RONONOQT
a22 false measure  measure()	OLOOMRTT
a22 false measure  unknown3	POMPTPPP
a22 false measure comma detail	OPKPVPPP
a22 false measure()  detail	MWMPOPPP
a22 false measure()  food()	QSTPJPPP
a22 false measure()  food(-	PLWPNPPP
a22 false measure()  unknown3	XLNPOPPP
a22 false measure(-  food-)	TKEOaONO
a22 false measure-)  food()	POXPJPPP
a22 false measure--  food-)	OJLP[PPP
a22 false milk()  food()	OIOPZPPP
a22 false milk-)  food()	OMMPWPPP
a22 false seller  #w0	NPPPPKXO
a22 false seller  chatter	MNOPVPPP
a22 false seller  chatter(-	NMOPWPPP
a22 false seller  detail	LLOPZPPP
a22 false seller  detail(-	PJNPXPPP
a22 false seller  food()	KJOP\\PPP
a22 false seller  food(-	PIPPXPPP
a22 false seller  food1	MOPPUPPP
a22 false seller  food2	LMNPYPPP
a22 false seller  food3	NLSPTPPP
a22 false seller  measure	JOOPUSQP
a22 false seller  unknown2	MOPPUPPP
a22 false seller  unknown3	LOOPVPPP
a22 false seller with food()	MNUPPPPP
a22 false seller()  food()	PNJPYPPP
a22 false seller()  food(-	PLLPYPPP
a22 false seller(-  food-)	OKLP[PPP
a22 false unknown1  #01	TPPOTKMP
a22 false unknown1  #05	UOPOPOON
a22 false unknown1  a	WOPPPKPP
a22 false unknown1  chatter	LOPSRPOP
a22 false unknown1  chatter(-	QMPSPPPP
a22 false unknown1  detail	LSKUQPPP
a22 false unknown1  detail()	UNOOPPPP
a22 false unknown1  detail(-	PMJZPPPP
a22 false unknown1  food()	VHHXSOOO
a22 false unknown1  food(-	QMIYQPPP
a22 false unknown1  food2	LMNXRPOP
a22 false unknown1  food3	MONWOPPP
a22 false unknown1  measure	QTOSQINP
a22 false unknown1  unknown3	KOPWPPPP
a22 false unknown1 comma food()	UQKPPPPP
a22 false unknown1 comma food(-	NTOPOPPP
a22 false unknown1 with a	PPPPPQPP
a22 false unknown1 with food()	UOMOOPPP
a22 false unknown2  #03	TOPPSOLP
a22 false unknown2  detail(-	MUNORPPP
a22 false unknown2  energy	WPPPPPLN
a22 false unknown2  food()	QKHYTOOO
a22 false unknown2  measure	NNOPQSQO
a22 false unknown2  measure()	SNOOOSNP
a22 false unknown2  unknown2	PNNPUPPP
a22 false unknown2 and food()	ZJOOOPPP
a22 false unknown2 and unknown2	KNNPZPPP
a22 false unknown2 comma food(-	OVLPPPPP
a22 false unknown2 with detail	MNVPOPPP
a22 false unknown2 with food()	KPXONPPP
a22 false unknown2 with food2	PMUPOPPP
a22 false unknown2 with food3	MNWPOPPP
a22 false unknown3  #03	TOPPTMNP
a22 false unknown3  #04	XOOOPOMO
a22 false unknown3  #w3	UNPPNNRP
a22 false unknown3  food()	NPNSSPOP
a22 false unknown3  food3	RKKOZPOO
a22 false unknown3 colon food3	NOXPLPPP
a22 false unknown3 comma detail(-	ORRPMPPP
a22 false unknown3 comma food(-	N[KPLPPP
a22 false unknown3 with unknown3	UMOPPPPP
a22 true #w1 with food()	PVKPPPPP
a22 true chatter  #03	WOPPPLPP
a22 true chatter  #05	YOOOOPOK
a22 true chatter  #unit	KOPPPYNP
a22 true chatter  #w2	NOOPPVOP
a22 true chatter  aunit	ZPPPPJNO
a22 true chatter  food()	MRVMOPOO
a22 true chatter  food(-	FVUOQPPP
a22 true chatter  food3	XPMPKPPP
a22 true chatter  measure	ZPOPPKLP
a22 true chatter with food()	NUKPRPPP
a22 true chatter()  food()	PUOPLPPP
a22 true detail()  chatter	WNPPLPPP
a22 true detail()  food()	PYRPFPPP
a22 true detail() stop food()	PMOPTPPP
a22 true food()  #01	OPPPOTNP
a22 true food()  #02	KOOONPZO
a22 true food()  #03	QOOOMMYO
a22 true food()  #w0	OPMPOUNR
a22 true food()  #w2	NOOPLOYO
a22 true food()  chatter	\`NNPGPOP
a22 true food()  detail	VKSRKPPP
a22 true food()  detail()	NOXPJPPP
a22 true food()  detail(-	PZNPIPPP
a22 true food()  energy	OPPPOPJY
a22 true food()  food()	N^YO=POP
a22 true food()  food(-	OXRPIPPP
a22 true food()  food2	QRTPIPPP
a22 true food()  food3	NOYOLPOP
a22 true food()  measure	PORPKWNO
a22 true food()  unknown2	_NMPGPOP
a22 true food() and aunit	JNPPO[OO
a22 true food() and detail	WMLPQPPP
a22 true food() and food2	YNLPNPPP
a22 true food() and unknown2	VNOPMPPP
a22 true food() colon #02	MOOPNOXP
a22 true food() colon unknown3	MOUPOPPP
a22 true food() comma #exact	NPPPPNWN
a22 true food() comma detail	PNTOOPPP
a22 true food() line food()	OSSPLPPP
a22 true food() stop food()	OYLPLPPP
a22 true food() with detail	NOXOMOPP
a22 true food() with food2	XMKPQPPP
a22 true food() with food3	QVJPOPPP
a22 true food() with unknown2	RMRPOPPP
a22 true food(-  food-)	OZQPHPPP
a22 true food(- with food-)	NOKO\\OOO
a22 true food-)  #01size	PPPPOWLP
a22 true food-)  #02	KORONK\\O
a22 true food-)  #w2	NNOONQXP
a22 true food-)  chatter	XUNPFPOP
a22 true food-)  detail	OSUOJPPP
a22 true food-)  detail(-	P\\LPIPPP
a22 true food-)  energy	OOPPOPWL
a22 true food-)  food()	PWYPAPPP
a22 true food-)  food(-	OXRPHPPP
a22 true food-)  food3	UPQPJPPP
a22 true food-)  unknown1	VPOPLPPP
a22 true food-)  unknown2	ZOOPJPOP
a22 true food-)  unknown3	QXTOEPPP
a22 true food-) and #02	UPPPPLPP
a22 true food-) and aunit	NOPPOVOO
a22 true food-) colon detail	NOZPKPPP
a22 true food-) comma #exact	PPPPPXJO
a22 true food-) comma #unit	NPOPOUSM
a22 true food-) comma chatter	MOWPOPPP
a22 true food-) comma detail(-	OVMOPOOO
a22 true food-) comma food()	PXLPMPPP
a22 true food-) comma food(-	PWMPMPPP
a22 true food-) comma food2	MOXPLPPP
a22 true food-) comma measure	PONPTPKU
a22 true food-) comma unknown3	PXKPOPPP
a22 true food-) stop food()	PVNPMPPP
a22 true food-) with detail	ORUOMOPO
a22 true food-) with food()	PUQOMOOP
a22 true food-) with food(-	RRLPPPPP
a22 true food-) with food1	PQMPSPPP
a22 true food-) with food3	NVOPOPPP
a22 true food-) with unknown2	WNNPNPPP
a22 true food-) with unknown3	TNQPOPPP
a22 true food2  detail	PLXPLPPP
a22 true food2  measure	PUPPTJNP
a22 true food2 comma unknown2	LPTPPPPP
a22 true food3  detail	SNJPVPPP
a22 true measure  #02	OPPPMKZP
a22 true measure  detail	UPOPLPPP
a22 true measure  food()	OUVPFPPP
a22 true measure  food2	LPWPNPPP
a22 true seller  #unit	OPPPYQHP
a22 true seller  detail	QOLPUPPP
a22 true seller  detail(-	PLOPVPPP
a22 true seller  food()	OJPPWPPP
a22 true seller  food(-	PJNPYPPP
a22 true seller  food3	NLMPZPPP
a22 true seller  measure	NNOPXPMP
a22 true seller  unknown1	LOOPWPPP
a22 true seller  unknown3	LNOPWPPP
a22 true unknown1  food(-	NVPPMPPP
a22 true unknown1 with a	UPPPPKPP
a22 true unknown3  aunit	QUPPPKOP
a22 true unknown3  food(-	OSNPPPPP
a22 true unknown3 comma food(-	PLUPPPPP
a22 undefined ^  aunit	OOPPPTPP
a22 undefined ^  food()	TSNPONPP
a23 #0.002 food()	KUPPPPPP
a23 #0.002 food-)	PKPPUPPP
a23 #0.003 #0.003	SNPPPOPP
a23 #0.003 unknown2	WONPMPPP
a23 #0/00 unknown3	TLPPPPPP
a23 #00 #00	\`LMNMNNN
a23 #01 #02	YOOPNPKP
a23 #01 #04	WOOOOPNO
a23 #01 chatter	VPNONPOP
a23 #01 food(-	MTLPUPPP
a23 #01 food1	QTNPNPOP
a23 #01 measure()	NPOPWONO
a23 #02 #01	QOOON\\IO
a23 #02 #03	YROONNKO
a23 #02 #exact	OOPPOXQI
a23 #02 #unit	MTPPOTIT
a23 #02 #w0	NMOPRYMN
a23 #02 #w2	SPNPNTNP
a23 #02 a	MPPPMXOP
a23 #02 chatter	TSNOOOOO
a23 #02 chatter(-	GYOPRPPP
a23 #02 detail	QVMOOOOP
a23 #02 detail()	SWJONOOO
a23 #02 detail(-	SWPPHPOP
a23 #02 food()	RVONNOOO
a23 #02 food(-	PUPNNOOO
a23 #02 food-)	PQNOVOOO
a23 #02 food1	RXMOKOOO
a23 #02 food2	NUNPQPOP
a23 #02 measure	TQTOMPLO
a23 #02 seller	LSVPLPOP
a23 #03 #exact	NPPPOUOO
a23 #03 detail	JRUPPPPP
a23 #03 detail()	OTNPOPPP
a23 #03 food(-	NVMPPPPP
a23 #03 food-)	OLMPYPOP
a23 #03 food3	\\QIOKOPP
a23 #03 unknown1	ULOPQOPP
a23 #04 #03	XPPPOPJP
a23 #04 a	KPPPPUOP
a23 #04 chatter	XKPPNPPP
a23 #04 food(-	IVNPTPPP
a23 #05 a	KPPPPVPP
a23 #05 aunit	QPPPPPLU
a23 #exact #01	OPPPNXKP
a23 #exact #01size	PPPPOVLP
a23 #exact #02	JOOPOYPP
a23 #exact #exact	OMNON_HR
a23 #exact #unit	PONPO\\IP
a23 #exact #w0	OONPOUOR
a23 #exact chatter	USNPLPOP
a23 #exact detail	TQSMNOOO
a23 #exact detail(-	NNUOSOOO
a23 #exact detail--	NNMO[OOO
a23 #exact food()	MPWNQOOO
a23 #exact food(-	NMXOQOOO
a23 #exact food-)	MMROXONO
a23 #exact food--	OGMOaOOO
a23 #exact food2	OOTOQOOO
a23 #exact measure	OPQOTSLO
a23 #exact unknown2	LN\\PMPOP
a23 #unit #01	OPPPNZJP
a23 #unit #02	OROPRQLP
a23 #unit #05	KROOYOMO
a23 #unit #unit	NNNNO\\NO
a23 #unit #w3	OOOPYKOP
a23 #unit a	RPPPOOPP
a23 #unit chatter--	PPUPMPPP
a23 #unit detail	MOROTPOP
a23 #unit detail(-	OSPOROOO
a23 #unit food(-	SPNOROOO
a23 #unit food-)	NPTOQOOO
a23 #unit food1	LWMOSPOO
a23 #unit food3	MUJOVPOP
a23 #unit measure	WQNOWLHO
a23 #unit seller	KWPPOOPP
a23 #w0 #w0	QOMNOQQU
a23 #w0 food-)	NQMOVOOO
a23 #w0 food1	ZIOPOPPO
a23 #w0 food2	LSMPUPPP
a23 #w0 measure	PPPPVPLP
a23 #w00 food()	OMWPMPPP
a23 #w1 #03	QLPPPUOP
a23 #w1 #w1	SMNNOVPN
a23 #w1 chatter	XLNOPPPP
a23 #w1 detail	KOXPOPPP
a23 #w1 food()	IUSOROOO
a23 #w1 unknown1	\\KOPLOOO
a23 #w2 a	XPPPOLNP
a23 #w2 chatter	VRMOMPPP
a23 #w2 food(-	OWKPQPPP
a23 a #01	VOOOSOKO
a23 a #02	YPPPOMLP
a23 a #03	OOOORTNO
a23 a #04	ZONONOMO
a23 a #w1	JPPPVORP
a23 a #w3	MOPPOVPP
a23 a a	QONNIZPO
a23 a chatter	WKNOSOOP
a23 a detail--	PPVPKPPP
a23 a food-)	SNLOVOOO
a23 a measure(-	SKTPOPPP
a23 about #03	KPPPPUPP
a23 about chatter	VONPNPPP
a23 added chatter	TNMPRPPP
a23 aexact aexact	MNPPPWPP
a23 after chatter	WMLPPPPP
a23 after food()	MRRPOPPP
a23 afternoon detail	VKPPPPPP
a23 air food()	MVNPQPPP
a23 all chatter	UNMPQPPP
a23 all food()	PROPOPPP
a23 also chatter	[NLPLPPP
a23 also food()	OYIPPPPP
a23 amul food()	PKNPWPPP
a23 anyway #01	NPPPPSPP
a23 as #w1	UPPPPLPP
a23 as a	XPPPPJOP
a23 asize food(-	OVMPOPPP
a23 asize measure	VPOPNOOO
a23 asize unknown2	VMOPNPPP
a23 at detail	WIPPPPPP
a23 at detail(-	NUOPNOPP
a23 at food(-	LSNPUPOP
a23 at unknown2	\\JOPLPPP
a23 ate #0/00	NOOOOOSS
a23 ate a	GPPPPZOP
a23 ate chatter	QTMOPOOO
a23 ate food()	LYKOSPOO
a23 ate unknown2	UOOPNPPP
a23 aunit #02	NTPPRNNP
a23 aunit #exact	JPPPOPZM
a23 aunit aunit	QMNNMWRP
a23 boss food()	XIPPPPPP
a23 bought a	VPPPPJPP
a23 breakfast #unit	MNPPPRTP
a23 breakfast aunit	IPPPPXPP
a23 breakfast food()	JTWPKPPP
a23 breakfast food-)	OOSORPOO
a23 brekky food()	NXPPKPPP
a23 brunch a	KPPPPVPP
a23 brunch chatter	WJPPPPPP
a23 brunch food()	QTLPPPPP
a23 cant food()	WJPPPPPP
a23 canteen food()	NZOPJPPP
a23 christma #02	NPPPPNPU
a23 could a	VPPPPJPP
a23 cut measure	SOOPVOMN
a23 dad a	WPPPPIPP
a23 dessert chatter	RMPPRPPP
a23 detail #01	OOOPNOVO
a23 detail #04	WNOOOOOO
a23 detail #05	TOOPMOTO
a23 detail #exact	TOOOMH]M
a23 detail #unit	SROPOIRR
a23 detail chatter	UOPPNPOP
a23 detail detail	VQSNQMMM
a23 detail detail()	RRQNVLMN
a23 detail detail(-	RWUMPKMM
a23 detail food-)	LRNOYONO
a23 detail food--	RHLO\\OOO
a23 detail unknown2	VMPOPOOO
a23 did chatter	ZKNPNPPP
a23 did food()	VLOOOPPP
a23 dinner chatter	\\HOPOOPP
a23 dinner detail(-	OWNPNPPP
a23 dinner food()	MTTPKPPP
a23 dinner food(-	LROPTPPP
a23 dinner unknown2	UOOPMPPP
a23 dont food()	UOLOPPPP
a23 eat detail	NPOPSPPP
a23 eat food()	PLPPUPPP
a23 eating food(-	KVOPPPPP
a23 energy food()	TKRPOPPP
a23 evening a	NPPPPRPP
a23 everyone food()	VKOPPPPP
a23 everything chatter	KQUPOPPP
a23 filled chatter	JOMP[PPP
a23 filled food()	PNIPYPPP
a23 first chatter	VNOPNPPP
a23 food #01	PNPNLQXN
a23 food #01size	OOOPLNYP
a23 food #02	SNNOMOVP
a23 food #02size	POOPOKXP
a23 food #03	TNNOMPVO
a23 food #04	TNQOMMVO
a23 food #05	VMPOMOUN
a23 food #exact	SOOOPGWS
a23 food #unit	QNNOMOXQ
a23 food #w2	RPOOMNWO
a23 food chatter	SNSORONO
a23 food chatter()	YROOLONO
a23 food chatter(-	SQSONONO
a23 food chatter--	NNFOcONO
a23 food detail	RQSRMONO
a23 food detail()	NPYONONO
a23 food detail(-	NRWPMOOO
a23 food detail--	NOQOUNOO
a23 food food()	SUUPOLLL
a23 food food(-	NVWOPLMM
a23 food food-)	OTUNRMMM
a23 food food2	QSUQKNNN
a23 food food3	SOSQPONO
a23 food measure	ONPOMPVP
a23 food seller	[JRONONO
a23 food unknown1	WRMOOONO
a23 food unknown2	VPOQNONO
a23 food unknown3	SOTSNNMN
a23 food1 #05	TOPPPPPN
a23 food1 a	QPPPTLPP
a23 food1 detail	RMOPSPPP
a23 food1 food(-	SJRPQPPP
a23 food1 measure	ROOPXLMP
a23 food2 #exact	NPPPNL[N
a23 food2 #w0	VPPPPQLO
a23 food2 detail	TOPOOPPP
a23 food2 food()	RKSPQPOP
a23 food2 food1	NLTPSPPP
a23 food2 food2	QQUNSMNN
a23 food2 food3	LLWPRPPP
a23 food3 #02	LPOPSVMP
a23 food3 #exact	MPPPSMTO
a23 food3 #unit	OPPPNJ[O
a23 food3 detail	LOWOOPOP
a23 food3 food()	LSUPOOOO
a23 food3 food(-	POTOOPPP
a23 food3 food-)	TQMPNPPP
a23 food3 food1	PMMPWPPP
a23 food3 food2	WOMOOOOP
a23 food3 food3	PUTMTLMN
a23 food3 measure	LONPYSGT
a23 for #exact	KPPPPWNP
a23 for #unit	LOPPPWOP
a23 for #w2	OMVPOQOP
a23 for detail(-	NZJOPOOP
a23 for food(-	KVNMUOPP
a23 for food2	TLVPLPPP
a23 for unknown2	UOOPOOPP
a23 for unknown3	YGPPPPPP
a23 from chatter	JPRPVPPP
a23 from detail	PQLPUPPP
a23 from food()	RPKPSPPP
a23 got #02	LPPPPQUP
a23 got #exact	KPPPPTQP
a23 got chatter	VMOPPPPP
a23 got food()	LVOPPPPP
a23 grandma chatter	WMNPOPPP
a23 gs chatter	JVPPPPPP
a23 gujju food()	PMVPMPPP
a23 had a	HPPPPYPP
a23 had chatter	UOOPOPPP
a23 had food()	J]LPNPPP
a23 had measure	FOSPRSSP
a23 harajuku food()	PMXPLPPP
a23 he food()	WLOOPPPP
a23 i #01	KPOOPPWP
a23 i #02	KPPPPSSP
a23 i #exact	OOOOOXMO
a23 i #w5	TOPPPNPP
a23 i asize	KNOOOPZO
a23 i chatter	\\OPNKNNO
a23 i chatter(-	TQOPNOOO
a23 i detail	TPQOOOOO
a23 i detail()	WLSONOOO
a23 i energy	MPOPPPVN
a23 i food()	LWORPNOO
a23 i food(-	K\\LPQNOO
a23 i food1	UPMOQOOO
a23 i food2	WLMOTOOO
a23 i unknown1	_NNOIOOO
a23 i unknown2	eDNOLOOO
a23 i unknown3	WNNOOOPP
a23 im a	UPPPPLPP
a23 it #exact	TPPPPISP
a23 it food(-	JTSPPPPP
a23 its food()	ROTPLPPP
a23 just #w2	PPOPPLUP
a23 just chatter	TQNPMPPP
a23 kind detail(-	OOWPKPPP
a23 konbini food(-	PWJPOPPP
a23 last chatter	TMPPPPPP
a23 like #03	IPPPPRRT
a23 like chatter	[NNOLOPP
a23 literally food()	OOVPMPPP
a23 long detail	VPKPOPPP
a23 lunch #exact	NPPPPVMP
a23 lunch #w0	UPTPPLON
a23 lunch detail	UKOPSPPP
a23 lunch energy	NOPPPOPT
a23 lunch food()	NVFMZPPP
a23 lunch food(-	I[NPPPPP
a23 lunch food-)	OPNPWPOP
a23 macro macro	XNOONOOO
a23 made chatter	^FOPOOPP
a23 made food(-	TLPPPPPP
a23 maybe #w3	HPOOPSXP
a23 me chatter	VLPPOPPP
a23 meal #02	[OPPPHOP
a23 meal #exact	OPPPOKWP
a23 meal chatter	YLPPLPPP
a23 measure #exact	NPPPOMRT
a23 measure #unit	OSSPPNJS
a23 measure chatter(-	OWOPKPPP
a23 measure detail	IQWTLPPP
a23 measure food(-	RITPRPPP
a23 measure food-)	QNPPRPOP
a23 measure food2	ONNOXPOP
a23 measure measure()	NROONSPQ
a23 measure measure(-	PXTOLLNO
a23 measure unknown1	YONPJPPP
a23 measure unknown2	VONPOPOP
a23 met food()	SNPPPPPP
a23 milk milk(-	MXPPOMPP
a23 mom food(-	JVPPQPPP
a23 more chatter	XMNPNPPP
a23 morning chatter	WKOPNPPP
a23 morning food()	RPTPKPPP
a23 mum chatter	UMPPOOPP
a23 mum food()	MTPPPPPP
a23 my #exact	DPPPP\\RO
a23 my #w0	MPPPPPVM
a23 my aunit	FOPPP\\PP
a23 my chatter	_GOPLPPP
a23 my detail()	YHPPPPPP
a23 my detail(-	QRRPMPPP
a23 my measure	VQPPNMOO
a23 my unknown2	[IOPNPPP
a23 new food()	TIPPSPPP
a23 nice detail	PMTPPPPP
a23 nothing chatter	WOLPOPPP
a23 now food()	WKOOPPPP
a23 off food()	UMOPPPPP
a23 office chatter	TNOPOPPP
a23 office food(-	NWOPMPPP
a23 oh chatter	ZJNPOPPP
a23 only a	KOPPPWPP
a23 only detail	KUPPPPPP
a23 only food()	JXPOPPOP
a23 other food1	MOOPUPPP
a23 packed chatter	OMVPMPPP
a23 pan chatter	HSWPMPPP
a23 perfect detail(-	PPKPUPPP
a23 period #01	TPPPPMPP
a23 picked chatter	KNWPPPPP
a23 picnic chatter	SMPPPPPP
a23 pre detail	MPOPTPPP
a23 pre food()	MSNPRPPP
a23 pub food()	PSNPPPPP
a23 ready chatter	HQQPWPPP
a23 rest food()	WNMOPPPP
a23 seller #02	NPQPYLMP
a23 seller #03	IOOPROYO
a23 seller #04	MOSPOPSP
a23 seller #unit	NOQPSKVN
a23 seller #w1	NPUPRMMP
a23 seller #w2	NNSOTMRO
a23 seller a	LOPPZNNP
a23 seller chatter	DUSQTPPP
a23 seller detail	INVUOPOP
a23 seller detail()	NMTPRPOP
a23 seller measure	INSORPVO
a23 seller seller(-	QXQONMOO
a23 seller unknown1	GOXPSPOP
a23 seller unknown2	IOOPYPPP
a23 seller unknown3	QIMSXPOO
a23 snack #01	VPPPPKPP
a23 some chatter	YNNPMOPP
a23 some food()	LZOLPPPP
a23 some food(-	MVNPOPPP
a23 stole #02	KPPPPUPP
a23 street food()	MOVPNPPP
a23 super detail()	PPMPSPPP
a23 super measure()	VOPPNNOO
a23 that a	]PPPPDPP
a23 that food()	WGUNOPPP
a23 there food()	LVPNPPPP
a23 there food(-	NRPPPPPP
a23 thi aunit	MOPPPUOP
a23 thi detail	VMNPOPPP
a23 thi food()	VNMPPPPP
a23 thi food2	WLOPOPPP
a23 thought food()	XIPPPPPP
a23 to detail	YGPPPPPP
a23 tonight aunit	LPPPPUOP
a23 tonight food()	MVNPPPPP
a23 tonight food(-	PTMPOPPP
a23 tonight food1	LUPPPPPP
a23 tonight unknown3	YGPPPPPP
a23 too food()	UJOPSPPP
a23 took chatter	WMOPNOPP
a23 uh a	MPPPPTOP
a23 uh aunit	LPPPPUPP
a23 um chatter	WMNPOOPP
a23 um food()	IVRPPPPP
a23 uni chatter	RNPPPPPP
a23 unknown1 #02	MOPPOPVP
a23 unknown1 #03	ZNPPPHPP
a23 unknown1 #04	UNOPPNOP
a23 unknown1 #05	SOPPPPOO
a23 unknown1 aunit	VOPPPJRP
a23 unknown1 detail	RNLQSPPP
a23 unknown1 detail(-	VNMQOPPP
a23 unknown1 food()	XLKPSOOO
a23 unknown1 food2	TKLQUOOO
a23 unknown1 food3	XKNPOPPP
a23 unknown1 unknown1	YRPNQJNN
a23 unknown2 #02	YPPPPHPP
a23 unknown2 #03	TOPPRLOP
a23 unknown2 #05	SOPPPOPQ
a23 unknown2 #exact	UPPPPKPP
a23 unknown2 #w1	ROOOOUMO
a23 unknown2 a	XPPPOJPP
a23 unknown2 detail	RKONXOPP
a23 unknown2 detail(-	OSIPUPPP
a23 unknown2 energy	RPPPPPRM
a23 unknown2 food()	WKNRPOOO
a23 unknown2 food(-	UJNQRPPP
a23 unknown2 food3	UMOPPPPP
a23 unknown2 measure	VROPPLOO
a23 unknown2 unknown2	TRSNOMNN
a23 unknown3 #02	SOTPPHSP
a23 unknown3 #exact	UOPPMORN
a23 unknown3 #unit	MOOPSOUO
a23 unknown3 detail	QLJPZPPP
a23 unknown3 food-)	QIJP]PPP
a23 unknown3 unknown3	PWTNOLNN
a23 up chatter	TLPPPPPP
a23 very chatter	WPLPNPPP
a23 walked a	JPPPPVPP
a23 wanted food()	TLPPPPPP
a23 was food()	ULPPPPPP
a23 washed chatter	LPWPOPPP
a23 we chatter	^HNPMOPP
a23 we food()	OUMOOPPP
a23 we food(-	KUPPPPPP
a23 week #02	XPPPPJOP
a23 when #exact	NPPPPSOP
a23 when chatter(-	IYPPPPPP
a23 when detail	?\`OPSPPP
a23 when detail()	JWPPPPPP
a23 when detail(-	OPNOVOOO
a23 when detail--	PPOPRPPP
a23 when food()	JVLOYOOO
a23 when food(-	NQOPTPPP
a23 when food--	OMNOWOPP
a23 when food2	IWOPRPPP
a23 which chatter	[ONNLOOO
a23 work food()	WJOPPPPP
a23 yeah chatter	UMPPOPPP
a23 you food()	MOXOMPPP
a24 about #03	KPPPPUPP
a24 about #04	IPPPPSTP
a24 about #w4	MOOPPRTO
a24 about chatter	\\OLOKPOP
a24 actual food()	UONNPPPP
a24 actually #w2	MPPPPPSP
a24 added a	KPPPPVPP
a24 added detail	KVMORPPP
a24 added food()	QWKNOPPP
a24 after #w2	VPOPPPLP
a24 air food3	OOOPSPPP
a24 all food()	WMNOQPOP
a24 am chatter	YJOPOPPP
a24 am food()	IXOOPPPP
a24 amul food()	OINP[PPP
a24 any food()	KPOWPPPP
a24 anyway #01	NPPPPSPP
a24 approx energy	OPPPPPNT
a24 are food()	XKNOPPPP
a24 around #w3	WOOOPPMO
a24 around food()	MNWOOPPP
a24 as food()	ZKOOMPPP
a24 at #03	WOOOOONO
a24 at #04	WOOOOPNO
a24 at #05	XOOOOPOL
a24 at detail	XOMONPPP
a24 at food()	VRNNMOOO
a24 at food3	XNNONPOP
a24 at measure	YOOPPOKO
a24 at unknown3	VRMNOOOO
a24 ate #0/00	MOOOOOPY
a24 ate #01	KPPPPRTP
a24 ate #03	LPPPPQSP
a24 ate chatter	TRSOIOOP
a24 ate detail()	TNUPKPPP
a24 ate food()	MUSONOOP
a24 ate food(-	QIWPOPPP
a24 ate food2	RMWPLOOP
a24 ate unknown1	[LOPLOPP
a24 ate unknown2	[NMPKPPP
a24 ate unknown3	UMOPOPPP
a24 bad food()	UOOOPPPP
a24 base food()	ONZOKPPP
a24 before food()	XIOPPPPP
a24 bf food()	NUPPNPPP
a24 birthday food()	IRMPYPPP
a24 blended food(-	PNTPPPPP
a24 bodega food-)	PPUPLPPP
a24 body detail	UKPPPPPP
a24 bother food()	VNMOPPPP
a24 bought a	UPPPPKPP
a24 breakfast chatter	ZONPLOOP
a24 breakfast detail	MVOPNPPP
a24 breakfast detail(-	OMXONOPO
a24 breakfast food()	OLUPQPPP
a24 breakfast food-)	QNHO[OOP
a24 brought aunit	LPPPPTPP
a24 brunch food()	LPVPOPPP
a24 buy food()	[MGPPPPP
a24 by food()	OIZPOPPP
a24 by food(-	WJPPPPPP
a24 cafe #w0	WPOPOLOP
a24 cafe food()	LMVORPPP
a24 cafeteria food-)	PJPPVPPP
a24 came a	LPPPPUPP
a24 canteen food()	MZOPJPPP
a24 carb food()	PYLPLPPP
a24 christma #02	NPPPPNPU
a24 class #w2	VPPPPLOP
a24 class a	KPPPPWNP
a24 club food()	PNUPNPPP
a24 combo food()	PMVPNPPP
a24 comforting detail	YNJPOPPP
a24 comparing food()	VMNPPPPP
a24 consisted chatter	ROSPLPPP
a24 consisted detail	YLKPPPPP
a24 consisted food()	ONUOOPPP
a24 consumed detail	OPRTKPPP
a24 consumed food()	OPWPJPPP
a24 covered food()	JMWPSPPP
a24 crazy food()	PPMPSPPP
a24 cut detail(-	PTOPOPPP
a24 day #03	UOPPPMPP
a24 day #04	SPPPPOOP
a24 day a	IPPPPXPP
a24 day food()	URKPPPPP
a24 day food2	KSOPTPPP
a24 day food3	JWOPPPPP
a24 dinner #unit	ROPPPUJP
a24 dinner a	LPPPPUPP
a24 dinner energy	NOPPOOOW
a24 dinner food(-	NXOPKPPP
a24 dipped food()	LUQOQPOP
a24 dipped food(-	O[IPOPPP
a24 dipped food3	NOTPPPPP
a24 drank detail	RPUPIPPP
a24 drank food(-	VJPPPPPP
a24 drank food2	WLMPOPPP
a24 drink chatter(-	PMOPUPPP
a24 drink food3	NNSPQPPP
a24 each detail	JOXPOPPP
a24 eat detail	NPLPVPPP
a24 eat food()	PKORTPPP
a24 eating a	LPPPLXPP
a24 energy energy	OWPPMNOP
a24 energy food()	OQXPIPPP
a24 enjoyed #exact	MPPPPTOP
a24 enjoyed a	GPPPPYPP
a24 enjoyed chatter(-	IYOOROOO
a24 enjoyed detail	ULMOTOOP
a24 enjoyed detail(-	NPQOTOOO
a24 enjoyed food()	QLIO_OOO
a24 enjoyed food(-	JWMOTOPP
a24 enjoyed food-)	NLLO]OOO
a24 enjoyed food--	OMNOWOPP
a24 enjoyed food2	KTLPVPPP
a24 enjoyed food3	MOLO[OOO
a24 enjoyed measure	MOTPSPNO
a24 enjoyed unknown1	IOOPZPPP
a24 enjoyed unknown2	[HOPOPPP
a24 er food()	KVPPOPPP
a24 factor chatter	VPPPJPPP
a24 fancy detail	UOMPPPPP
a24 filled detail(-	PKWPOPPP
a24 filled food()	MOPOWOOO
a24 filled food(-	ONRPRPPP
a24 filled food2	LNUOSOOO
a24 filled unknown1	KOPPXPPP
a24 filled unknown3	KNRPWPPP
a24 filling food()	OTJPTPPP
a24 finally food()	MSSOOPOP
a24 for #01	ZOOPPJNP
a24 for #03	VOOPPONP
a24 for chatter	ZMOOLPOO
a24 for detail	JWOPPPPP
a24 for measure	UPPPPPMP
a24 for unknown1	UPOPMPPP
a24 forgot food()	QMNUPPPP
a24 french food()	KQROSPPP
a24 from #02	NPOPOTOP
a24 from #w0	LPOPPNVR
a24 from detail	QLPOTPOP
a24 from food()	WEVNRPOO
a24 from food(-	YHSONPPP
a24 from food2	OKYOOPPP
a24 from food3	PJWOQPOP
a24 from measure	WOOOSOMM
a24 from seller	WNNOOPOO
a24 from unknown2	HPTPUPPP
a24 full #unit	OPPPPPMT
a24 full measure	LOPPPQUP
a24 garden food()	OPKPVPPP
a24 gardenia food(-	PWOPJPPP
a24 get food()	XOLMPPPP
a24 go food()	OWMOOPPP
a24 going food()	YLMOOPPP
a24 got #02	KPPPPSSP
a24 got chatter	YOLPMPPP
a24 got unknown1	WPPPKPPP
a24 gujju food()	PMVPMPPP
a24 gym food()	MVMPPPPP
a24 had #03	KPPPPPUP
a24 had #w0	LOOOOPWP
a24 had #w1	VOOOOQNO
a24 had chatter	UQSOMOOO
a24 had detail	RQUOKOOO
a24 had detail()	RLSOTOOO
a24 had detail(-	NXQOONOO
a24 had food()	LTVOONNO
a24 had food(-	OTPOSOOO
a24 had food-)	OION\`ONO
a24 had measure	ONPOOPVN
a24 had unknown1	XONOMPOO
a24 had unknown2	SNQPOPPP
a24 hand detail(-	PVMPNPPP
a24 harajuku food()	PMXPLPPP
a24 has detail	LNVPPPPP
a24 has food3	NOXPLPPP
a24 have food()	TMNSOPPP
a24 having food()	ROPPPPPP
a24 helga food()	PWPPJPPP
a24 him food()	UMOPPPPP
a24 his food()	MVNPPPPP
a24 hold food()	LOMYPPPP
a24 home detail(-	PTMPPPPP
a24 hovi food()	PXNPKPPP
a24 i #exact	MPPPPVNP
a24 i #unit	LOPPPWOP
a24 i #w2	KNPPPZOP
a24 i aunit	JOOPPZOO
a24 i measure	QQOPPNQP
a24 i unknown2	UMQOOOOO
a24 im a	YPPPOJPP
a24 im food()	UNNOPPPP
a24 into #w2	LPPPPPTP
a24 into detail	QKWPNPPP
a24 into measure	RONPWOMM
a24 into unknown3	HOUPTPPP
a24 is chatter	WPPPJPPP
a24 is detail(-	RJTPPPPP
a24 is food2	WNOONPPP
a24 it detail	SVIPOPPP
a24 it food(-	O[IONPPP
a24 its detail	NMVPPPPP
a24 izakaya food()	LWNPOPPP
a24 just #01	LPPPPRSP
a24 just #w1	NOOPPQSP
a24 just #w2	MPOPPMWP
a24 just food()	MO\\OKPPP
a24 just measure	QPTPLPPP
a24 kind detail(-	OOXPJPPP
a24 know food()	LOYOMPPP
a24 konbini food(-	PWJPOPPP
a24 later a	HPPPPZOP
a24 leg detail	MOSVJPPP
a24 leg food()	PZMPJPPP
a24 lightly detail	PPMPSPPP
a24 like #03	JPPPPRQS
a24 like #04	KPPPPPUP
a24 like #w4	KOOOPWRO
a24 like a	UPPPPKQP
a24 like chatter	XONPLPPP
a24 like food()	XMNOOPOP
a24 list food()	\\JKPPPPP
a24 literally food()	OOVPMPPP
a24 log a	KPPPPUPP
a24 london detail	NMXONPPP
a24 long detail	OPKPWPPP
a24 long food2	KNOPXPOP
a24 lunch #exact	VPPPPMNO
a24 lunch food()	MZNOMPPP
a24 lunch food-)	UPSPIPOP
a24 lunch unknown3	[MLPNPPP
a24 made #02	OPOPOTOP
a24 made #unit	PONOOYMN
a24 made chatter	UONOQOOO
a24 made food()	LN[OLOPP
a24 made food(-	MPVOOOPP
a24 made measure(-	ONWOOOOO
a24 made unknown3	JTSPPPPP
a24 making food()	YIOOPPPP
a24 mate food-)	PPUPKPPP
a24 me #02	LPPPPTPP
a24 me #w0	NOPPPQTN
a24 me aunit	KPPPPVPP
a24 meal #exact	PPPPOKWP
a24 meal chatter	KPOUQPPP
a24 meal food()	OOTPOPPP
a24 meal food(-	PQUPLPPP
a24 meal measure	PPUPSPIO
a24 mean food()	MLXOPPPP
a24 meaning food()	PLUPPPPP
a24 meant a	NPPPPSPP
a24 met food()	TNOPPPPP
a24 microwave detail	JRMPXPPP
a24 minute food(-	PIOPXPPP
a24 mix detail	OPLPVPPP
a24 mix food()	ONKPXPPP
a24 more food()	QSKOSPPP
a24 morning a	FPPPP[OP
a24 morning unknown2	VNNPOPPP
a24 mostly food()	MRROPPPP
a24 mum food()	KUPPPPPP
a24 my chatter	WMOOOOOP
a24 my food(-	OSOPPPPP
a24 my food1	YLOONOPP
a24 my food2	WLNOSPOP
a24 my measure	VOOPOQNO
a24 my unknown3	ZHOPPPPP
a24 myself food(-	OMVPOPPP
a24 nature food()	PLPPTPPP
a24 near food()	WNOOOPPP
a24 new food()	UMKPTPPP
a24 night food()	QVLPNPPP
a24 night food2	MXLPOPPP
a24 no #01	QPPOYKMP
a24 no #02	VPPNWLJP
a24 no #exact	OPPPPZIN
a24 no detail	OOMZLPPP
a24 no detail(-	QMNVOPPP
a24 no food()	NLMZQOOO
a24 no food(-	RJNWPPPP
a24 no food2	HRNYOPPP
a24 no food3	JONXSPPP
a24 no measure	IONTPRVM
a24 no unknown1	\\ONNKOOO
a24 no unknown3	IONUVPPP
a24 north food()	PLVPNPPP
a24 not #w1	VPPPPPKP
a24 not detail	SOLOUPPP
a24 not food()	VRKMQPPP
a24 not measure	TPPPPPLP
a24 nothing food()	YKMOPPPP
a24 nyonya detail	OPWPKPPP
a24 off food()	ONNVPPPP
a24 okay food()	LXNPNPPP
a24 only #w0	MPMPPSVN
a24 only a	IPPPPWPP
a24 ordered detail	UMOPPPPP
a24 our food()	TNOPPPPP
a24 out food()	RKOWNPPP
a24 out measure	WPOPPPKP
a24 over food()	OSTLPPOP
a24 over measure	WOOPOOLP
a24 palm food()	PLNPVPPP
a24 paper food()	KSTNPPPP
a24 perform food()	PJPPWPPP
a24 personal food()	PNVPMPPP
a24 pick food(-	PLYPKPPP
a24 pick food-)	OOMPUPPP
a24 pm food()	JWOPPPPP
a24 post food()	PSJPSPPP
a24 pre detail	MPOPTPPP
a24 prepared a	LPPPPTPP
a24 problem measure	OPOPLOWP
a24 pub chatter	MPVPNPPP
a24 pub food()	OSNPPPPP
a24 put food()	RQROLPPP
a24 quaker food()	WNJPRPPP
a24 ready chatter	MPOPUPPP
a24 root food()	PPLPUPPP
a24 round food()	KNWOQPPP
a24 savoured detail(-	OUMPPPPP
a24 scratch #unit	OPPPPPTN
a24 see food()	PTNPOPPP
a24 set chatter	TPOPNPPP
a24 set food()	OI\\PLPPP
a24 set food(-	PMYPJPPP
a24 share food()	OMWPNPPP
a24 shell food2	XMMPOPPP
a24 since detail	UOMPPPPP
a24 single a	VPPPPKPP
a24 single food2	LZNPNPPP
a24 single measure	MPPPPOTP
a24 sized measure	IOOPOXSP
a24 slow food()	IVUONPPP
a24 snack #01	VPPPPKPP
a24 snack #02	WPPPOOLP
a24 snack detail(-	NZLPMPPP
a24 snack food()	KZVOGPPP
a24 snack food(-	OOLPWPPP
a24 snack measure	QNOPWNMO
a24 some food()	NUTNNOOO
a24 some food(-	MTSPLPPP
a24 special food()	PNXPJPPP
a24 split food()	OPSPNPPP
a24 stall #04	VOOPOPMP
a24 start food()	LVNPPPPP
a24 step a	JPPPPVPP
a24 stole #02	KPPPPUPP
a24 store #unit	NPOPOI\\O
a24 store food()	LSNPTPPP
a24 store food(-	PKOPWPPP
a24 such a	VPPPPKPP
a24 sunday food()	PKVPPPPP
a24 super detail()	POLPUPPP
a24 super measure()	VOPPNNOO
a24 tekka food()	PNUPNPPP
a24 temple #01	MPPPPMVP
a24 than detail	TLOPPPPP
a24 than food()	VLNPPPPP
a24 thanksgiving food()	NQVPLPPP
a24 that #w1	VPPPPNMP
a24 that food(-	LSTONPPP
a24 thoda food()	LVOOPPPP
a24 through #exact	LPPPPTPP
a24 through aunit	MPPPPUOP
a24 through food()	LPVOPPPP
a24 to #exact	JPPPPSRQ
a24 to asize	KOOPOYOP
a24 to aunit	IPPPPXPP
a24 to detail	VKPPOPPP
a24 to food3	SKTPNPPP
a24 took #w1	MPPPPOUP
a24 took food(-	PROPPPPP
a24 topped a	NPPPOTPP
a24 topped food(-	OWLPPPPP
a24 tossed food()	RKRPQPPP
a24 tried a	UPPPPKPP
a24 uh a	IPPPPXPP
a24 uh aunit	LPPPPVPP
a24 uh detail	ONTPOPPP
a24 uh detail(-	ORLPTPPP
a24 um #w0	OPOPPTOP
a24 um aunit	LPPPPUPP
a24 um chatter	UOOPNPPP
a24 um food()	FXWONOOP
a24 undefined #0.003	ZNOONOOO
a24 undefined #0/000	YPOOOLOO
a24 undefined #0/00size	MMPPMTUP
a24 undefined #01	TJNNLVVO
a24 undefined #02size	NMOONVTO
a24 undefined #exact	RMNNMSSR
a24 undefined #unit	PPNNOTRO
a24 undefined #x1	NMOOMSXO
a24 undefined #x2	OOOPNOVP
a24 undefined aexact	RNPPNTOP
a24 undefined aunit	UNNOOPPP
a24 undefined chatter	QUSNSLMN
a24 undefined chatter(-	P\\QMOKMM
a24 undefined chatter--	NNTOVONO
a24 undefined detail	QVSORLLM
a24 undefined detail()	MUSNUMMN
a24 undefined detail(-	OXVMQLMM
a24 undefined detail--	NTQNVMNN
a24 undefined food()	PYVLRKKL
a24 undefined food(-	NZUMPKMM
a24 undefined food-)	NSUNUMMM
a24 undefined food--	NVSNSMMN
a24 undefined food1	TUUNNKMN
a24 undefined food2	OUWNQLMM
a24 undefined food3	STUMRLMM
a24 undefined macro	ZNOOLPOO
a24 undefined measure(-	PWSNNMNN
a24 undefined measure--	NNNO[OOO
a24 undefined milk()	MYNOQNNO
a24 undefined milk(-	LWOOSMOO
a24 undefined seller()	DcPPOLOO
a24 undefined seller(-	PYQOMMOO
a24 undefined unknown2	NVSNRMNN
a24 undefined unknown3	RWSOPLLM
a24 up aunit	KPPPPVPP
a24 up chatter	YPPPHPPP
a24 up food2	WKNPOPPP
a24 up measure	MPOPQOUO
a24 up unknown2	VMOPOPPP
a24 usual food()	MTTPLPPP
a24 usual food(-	PPTPMPPP
a24 wanted food()	WJPPPPPP
a24 was #w1	LOOOOVTO
a24 was asize	NOPPPUPP
a24 was chatter	WLKOUOOO
a24 was detail	QOOOUOOO
a24 was energy	LOOOOOYP
a24 was food()	JPRNYOOO
a24 was food(-	JPTOUOOO
a24 was food-)	MKQO[OOO
a24 was food--	PNOPUPPP
a24 was food2	PQNOSOOO
a24 was food3	NLOOYPOP
a24 was unknown1	NOOPVOPP
a24 was unknown2	\`MHONOOO
a24 washed detail	NPTPOPPP
a24 watching food()	XNKOPPPP
a24 weighed detail	IPWPPPPP
a24 well #w0	NPPPPPUO
a24 were food()	JWQOOPPP
a24 while food()	WMNNPPPP
a24 without a	VPPPPKPP
a24 without detail	MOLTSPPP
a24 without detail(-	OOLVPPPP
a24 without food()	JLJ\`QPPP
a24 without food(-	OJNZPPPP
a24 without food2	KOOVQPPP
a24 wrapped food()	ONUPOPPP
a25 about chatter	YJOPOPPP
a25 about detail(-	NYNPONOO
a25 about food()	NTROMPPP
a25 about food(-	LUQPOPPP
a25 about food--	PXLPMOPP
a25 actually a	ZPPPPFPP
a25 added aunit	WPPPPJPP
a25 added chatter	MPOPTPPP
a25 added detail	ITMPXOOO
a25 added food()	JPMQZOOO
a25 added food2	MOLO[OOO
a25 after #01	KOPPPURP
a25 after #02	HOPPPXQP
a25 after food()	RRQOMOOP
a25 after food(-	NYMPMOPP
a25 afternoon food()	OVPPKPPP
a25 air food()	KTLUPPPP
a25 air food(-	OVLPOPPP
a25 air unknown3	XIPPPPPP
a25 all #05	VMPPPNPP
a25 all a	XPPPPIOP
a25 all chatter	XLOPMPPP
a25 all food3	VJOPRPPP
a25 all unknown2	WKNPPPPP
a25 already food()	QJWPOPPP
a25 also food()	IUTPOPPP
a25 also food2	OOWPLPPP
a25 am #01	TPPPOPNP
a25 am #03	VMPPOOQP
a25 am detail	OPVPKPPP
a25 anyway a	VPPPPJPP
a25 are food()	WKOPOPPP
a25 around a	IPPPPWPP
a25 as chatter	UNQPMPPP
a25 at #02	NMOOMXRO
a25 at #03	KNPPQXOP
a25 at #05	XMPPPNPO
a25 at #unit	MSRPOORO
a25 at #w2	JMPPOQWS
a25 at a	NPPPPTOP
a25 at chatter(-	EYVONOOP
a25 at detail	MOVOPOPO
a25 at detail(-	LZPNONPO
a25 at food(-	NVQOMOOO
a25 at food3	MULOTOPP
a25 at measure	LROPSQQO
a25 at unknown2	QSOOPOPO
a25 ate #exact	VPPPPLNP
a25 ate detail(-	QMUPOOPP
a25 ate food()	RPPOQOPP
a25 ate food3	NSSPMPPP
a25 ate measure	RSVPNKMO
a25 bad #w2	UPPPPMOP
a25 basically food()	KOWPOPPP
a25 bc food()	KSTQMPPP
a25 because food()	HUPSPPPP
a25 before #w4	LOPPPVOP
a25 before food()	OOWPKPPP
a25 before food(-	OXKPPPPP
a25 before food-)	PUQPKPPP
a25 before unknown3	JSNPUPPP
a25 between unknown3	KUPPPPPP
a25 birthday food2	KTPPROPP
a25 blended food()	LMNPZPPP
a25 bone #03	KNPPPWPP
a25 both food()	WMOOOPPP
a25 brahmin #01	NPPPOVMP
a25 breakfast #unit	POPPPXJP
a25 brunch chatter	VMMPOPPP
a25 buffet detail	JVPPPPPP
a25 bus food()	RLPPSPPP
a25 by #w2	LOPPPVPP
a25 by chatter	WNOPMPPP
a25 by detail	TQNPNPPP
a25 cafe food()	MWMPOPPP
a25 came food()	ZGOPPPPP
a25 cant a	TPPPPLPP
a25 car detail(-	WIPPPPPP
a25 combo chatter	JVPPPPPP
a25 combo food()	IUPPQPPP
a25 covered food(-	PMTPPPPP
a25 dabao food()	PMPPSPPP
a25 day #02	YOPPOKNP
a25 day #05	WMPPPMPP
a25 day #exact	HPPPPXPP
a25 day detail	WMNPOPPP
a25 day food()	RLUPMPPP
a25 day unknown2	VNNPNPPP
a25 day unknown3	TMPPOPPP
a25 deal #01	VOPPPLPP
a25 decadent a	KPPPPVPP
a25 dinner chatter	SROPMPPP
a25 dinner detail	SKRPPPPP
a25 dinner unknown2	WJPPPPPP
a25 dinner unknown3	YHPPPPPP
a25 dipped measure	NOWPPNNP
a25 dipping food()	N[IPOPPP
a25 dish detail	JSOPTPPP
a25 dog food()	VLOPPPPP
a25 dont aunit	JPPPPWPP
a25 down #exact	VPPPPMMP
a25 drink #01	MOOPSTOP
a25 drink a	IPPPOYOP
a25 drink chatter	KSPPRPPP
a25 drink detail	JPOPXPPP
a25 drive food3	NVLPQPPP
a25 each #03	TPPPPONP
a25 each #exact	LPPPPOXM
a25 each food(-	OWMPMPPP
a25 eaten food2	NPMPUPPP
a25 eaten unknown2	VMOPPOPP
a25 eating food()	XIPPPPPP
a25 ended food()	UKPPPPPP
a25 evening chatter	SNPPPPPP
a25 filled #02	JMPPOWSP
a25 filled #03	MLPPOSUP
a25 filled a	JPPPPVPP
a25 filled chatter	KVPPPPPP
a25 filled food2	KROPUPPP
a25 film a	TPPPPMPP
a25 finally food()	UPOPLPPP
a25 finely #unit	ONPPPSPP
a25 flight #03	WNPPPLPP
a25 for #exact	HOPPPZQO
a25 for #w2	UJPPPROP
a25 for aunit	UPPPPKRP
a25 for chatter	QONOVOPP
a25 for chatter(-	TLROPOOP
a25 for detail	UKIOYPOP
a25 for detail--	PPOPRPPP
a25 for energy	NNPPPLPY
a25 for food()	QUPOOOOO
a25 for food--	OMOOWOOO
a25 for food3	LRLOYOOO
a25 for measure	OOOPVPNO
a25 for unknown1	TNOOROOO
a25 for unknown2	YIPPPOPP
a25 friend a	UPPPPLOP
a25 friend food()	JUPPRPPP
a25 from #01	JOPPOVTP
a25 from #02	LNOPOSUO
a25 from #w3	JMPPP\\OP
a25 from a	JPPPOXPP
a25 from aunit	IPPPPYPP
a25 from detail	ZSLOIOOO
a25 from detail(-	RLQPSOPP
a25 from food3	QNSPPOPP
a25 from unknown3	XNOPMPPP
a25 full #0/00	MSVPONNP
a25 full a	KPPPPSRP
a25 full unknown3	VKPPPPPP
a25 garden aunit	LPPPPUPP
a25 garden food(-	OVPPKPPP
a25 girl food()	VKPPPPPP
a25 go #01	MOPPPVNP
a25 going chatter	YIPPOPPP
a25 good #02	KPPPPUPP
a25 got a	VPPPPJPP
a25 got chatter	\\INPNOPP
a25 got food(-	LUPPPPPP
a25 guy food3	KUPPPPPP
a25 gym chatter	WLOPNPPP
a25 had #02	VPPPPPJP
a25 had #unit	XOPPPNLO
a25 had chatter	cHNPIOPP
a25 had detail	TKSPOPPP
a25 had food()	QRPOPOOP
a25 had food3	XLOPMPPP
a25 had measure	]NOPMIOP
a25 had seller	\\MOOMNOO
a25 hand #02	NNPPSSNP
a25 hand food(-	PWKPOPPP
a25 happy a	KOPPPVPP
a25 has chatter	VKPPPPPP
a25 her food()	XLNPOPPP
a25 her measure	WOOPPNMO
a25 hmm food()	ULPPPPPP
a25 home chatter	XKOPNPPP
a25 home unknown1	TLPPPOPP
a25 hong food-)	PTOPNPPP
a25 hour #01	VPPPOPKP
a25 hour #03	LVPPPNPP
a25 hour #04	OSPPPOPP
a25 house food()	UNNPPPPP
a25 house unknown3	UKPPPPPP
a25 humble aunit	WPPPPIPP
a25 hungover a	UPPPPKPP
a25 hungover food-)	PPVPJPPP
a25 i #01	XOPPPJPP
a25 i #w0	KOPPPXPN
a25 i a	XPPPPHPP
a25 i aunit	TPPPPMPP
a25 i chatter	]JOONOOO
a25 i detail(-	OWLPOPPP
a25 i unknown1	VMPPONPP
a25 i unknown2	YJOPOOPP
a25 i unknown3	VKPPPPPP
a25 im chatter	[NOPJOPP
a25 inside detail	LOVPPPPP
a25 inside food()	LI\\QNPPP
a25 inside food(-	NLVPPPPP
a25 inside unknown3	LPOPUPPP
a25 into #w1	UPPPPLPP
a25 into food()	JPXPOPPP
a25 into food1	MOVPOPPP
a25 is #unit	WPPPPJPP
a25 is chatter	RMRPQPPP
a25 is detail	SOLPSPPP
a25 is food()	TPMPOPPP
a25 is food(-	]DOPPPPP
a25 is food2	XJOPOPPP
a25 is food3	UNOPOPPP
a25 ish #03	XMPPOMPP
a25 ish #05	MOPPPOPU
a25 isnt chatter	KUPPPPPP
a25 it #0/00	MOOOOOYO
a25 it #w0	MPPPPOQT
a25 it #w3	VPPPPKPP
a25 it aunit	NPPPPTOP
a25 it chatter	VOROLOOO
a25 it detail	TLRPNPPP
a25 it food()	MMWRNOOP
a25 it unknown1	WNOPOOOP
a25 its food()	PPTPMPPP
a25 just a	NPPPPSPP
a25 just chatter	\\LONLOPP
a25 just food()	QTKROPPP
a25 kept food3	TLPPPPPP
a25 kind detail	TPQPLPPP
a25 late food()	KSWPJPPP
a25 left chatter	VOOPMPPP
a25 left energy	WOPPPLPN
a25 like #w2	MKPPPXPP
a25 like a	JPPPPWPP
a25 like aunit	JPPPPWOP
a25 like chatter	XLNPOPPP
a25 like food()	LWPPNPPP
a25 like food(-	JYRPLOPP
a25 long food(-	OKXPNPPP
a25 lot a	SPPPOJTP
a25 lunch a	VPPPPKPP
a25 lunch chatter	^FOPNOPP
a25 lunch food()	OVRPJPPP
a25 lunch food3	WKOPOPPP
a25 lunch unknown3	ZINPPPPP
a25 lurpak detail	LOXPNPPP
a25 made #w2	LJPPP[PP
a25 made chatter	RMLPVPPP
a25 made unknown3	VLPPPOPP
a25 making food()	SMPPPPPP
a25 malam unknown3	PVPPJPPP
a25 masti unknown1	KPOPWPPP
a25 maybe aunit	IPPPPWPP
a25 maybe food(-	KVPPPPPP
a25 me detail	VNNPPPPP
a25 me food()	UJVPLPPP
a25 me food2	XLNOPPPP
a25 meal #unit	PUPPRKNP
a25 meal chatter	RLOPTPPP
a25 meal detail	JTMPVPPP
a25 meal seller	JZPPOMPP
a25 microwave #02	WPPPNNNP
a25 microwave #unit	NOPPPVNP
a25 mid unknown3	NTOPPOPP
a25 minute #02	OPPPVOLP
a25 minute a	JPPPPVPP
a25 month detail	WNOPMPPP
a25 more #01	OPPPPLVP
a25 more #w2	WPPPPIQP
a25 more food()	JZNPNPPP
a25 more food(-	MUNPPPPP
a25 morning chatter	WNNPMPPP
a25 morning food()	LSTPNPPP
a25 my #01	WMPPPNNP
a25 my #unit	LNOPOUTP
a25 my #w1	QPPPPTLP
a25 my chatter	SSOPMOPP
a25 my food()	UMSONOPP
a25 my food2	YNLOOOPP
a25 my unknown1	YOOOLOOO
a25 my unknown2	WJRPOOPP
a25 my unknown3	UNOPNPPP
a25 nana unknown3	LUPPPPPP
a25 needed food()	VJPPPPPP
a25 night food()	VJRPOPPP
a25 nothing detail	KNXPPPPP
a25 off detail	ZIOPOPPP
a25 off food()	ITRPPPPP
a25 off food2	WLNPOPPP
a25 old chatter	JPWPPPPP
a25 only #02	TPPPOITP
a25 only food2	MLSPUPPP
a25 other food()	NOGP\\PPP
a25 our food()	VJPPPPPP
a25 out chatter	WONPMPPP
a25 out food()	MXNPNPPP
a25 outside food(-	TGWPOPPP
a25 oven a	UPPPPKPP
a25 over food()	LOSOUOOO
a25 over unknown2	OOTPOPPP
a25 over unknown3	GSVPPPPP
a25 packed food()	UKPPPPPP
a25 packed unknown2	JPWPOPPP
a25 palm a	MPPPPTPP
a25 pan food1	MSPPPPPP
a25 plane food()	SMPPPPPP
a25 pm #01	XOPPPMMP
a25 pm #02	OUOPONQP
a25 pod #04	NLPPPVPP
a25 pod #w2	VOPPPKPP
a25 prasad food()	NSSPLPPP
a25 prep chatter	XPPPHPPP
a25 quick a	TPPPPLPP
a25 ready #exact	IPPPPWPP
a25 ready energy	OOPPPUPN
a25 ready food--	PONOVOPP
a25 removed food2	NOXPLPPP
a25 rest #w0	LPOOPPYM
a25 ride unknown2	IUPPRPPP
a25 right chatter	LUPPOPPP
a25 road unknown3	YLOPNPPP
a25 run food()	XIPPNPPP
a25 running chatter	OPVPKPPP
a25 same food-)	PMPPTPPP
a25 say chatter	QPPPPPPP
a25 say unknown3	UMOPPPPP
a25 second food()	NVNPOPPP
a25 shell detail	LRUPNPPP
a25 shop food()	WMNPNPPP
a25 shop food(-	OWNPMPPP
a25 single a	HPPPRXOP
a25 single food()	OTKPRPPP
a25 size food()	NLYPMPPP
a25 size food1	VPPPLPPP
a25 size food3	WQNPKPPP
a25 size measure	LPNPNPXO
a25 sized food()	WIPPPPPP
a25 snack a	TPPPPNPP
a25 snack energy	NOPPPMPW
a25 some a	KPPPPPUP
a25 some detail	PPPPPPPP
a25 some unknown3	TPOPNPPP
a25 sorry #02	XPPPPHPP
a25 sorry #exact	XPPPPKLP
a25 sorry #w2	WPPPOLOP
a25 spread food2	IWPPPPPP
a25 stall chatter	VOOPLPPP
a25 stall detail	MUOPPPPP
a25 straight detail	LPUPOPPP
a25 street food()	[OMPKPPP
a25 style detail	LQIP\\PPP
a25 that aunit	WPPPPIPP
a25 them #03	KPPPPPUP
a25 them food(-	MOVOPPOP
a25 they #w2	MOPPPRRP
a25 thi #02	UPPPPKPP
a25 thi chatter	YMOPLPPP
a25 thing measure	KPOPOPWP
a25 though food()	KRQSOPPP
a25 through food()	KRSPOPPP
a25 till a	TPPPPLPP
a25 time food-)	PPUPLPPP
a25 to #w2	NOPPPTPP
a25 to food()	PTOOPPPP
a25 to food1	VQOPLPPP
a25 to unknown1	ZMOOMOOO
a25 today #04	VMPPPNPP
a25 today chatter	TLUPKPPP
a25 today food()	PLOUPPPP
a25 today measure	VOOPPNOO
a25 together food-)	PTPPLPPP
a25 too a	LPPPPWNP
a25 too food()	PXLPMPPP
a25 too measure	VPPPNNOP
a25 took food3	XIPPOPPP
a25 took unknown3	VMOPOPPP
a25 topped chatter	LTPPPPPP
a25 topped detail(-	PKTPQPPP
a25 topping detail	SORPMPPP
a25 topping food3	JPVPPPPP
a25 topping measure	NPOPNOWO
a25 total #exact	OPPPPMOV
a25 town chatter	LTPPPPPP
a25 train food()	RNVPKPPP
a25 trip food3	UNNPOPPP
a25 type food()	NLNPYPPP
a25 type food(-	UIOPSPPP
a25 um a	IPPPPXPP
a25 undefined #0,02	LKPPPZPP
a25 undefined #0.003	XNOPNOOP
a25 undefined #0.02	QKNOLUSS
a25 undefined #0/00	HILNLZ[U
a25 undefined #0/000	UQOPOMOO
a25 undefined #0/00size	MMPPMTUP
a25 undefined #01	LJMMNZXP
a25 undefined #02	OMMMOXTP
a25 undefined #02size	NNOONTUO
a25 undefined #03	PNMMPWTN
a25 undefined #exact	OMMNNWTP
a25 undefined #unit	NPNNMTTQ
a25 undefined #w1size	MNNONRXO
a25 undefined #w2	JUOMPTSN
a25 undefined #x2	NOOONPWP
a25 undefined a	MONNP[NO
a25 undefined aexact	LMPPPYPP
a25 undefined asize	LHMMLbUN
a25 undefined aunit	MMMNNYSR
a25 undefined chatter	PUSOTLLM
a25 undefined chatter()	Q_QNMJLN
a25 undefined chatter(-	PWRORLLM
a25 undefined detail	RRUPTLLM
a25 undefined detail()	TRWMQLLM
a25 undefined detail(-	K[UNRLLM
a25 undefined detail--	NRRNWMNN
a25 undefined food()	J[XOTKJK
a25 undefined food(-	K[WNRKLL
a25 undefined food-)	MUSNXMLM
a25 undefined food--	LTQNYMMN
a25 undefined food1	QUTNRMLM
a25 undefined food2	QTUORLLM
a25 undefined food3	NWVNQLLM
a25 undefined macro	UNOOROOO
a25 undefined measure	LNPMPVRP
a25 undefined measure(-	MYVNNMMN
a25 undefined measure-)	JNOPTWOP
a25 undefined measure--	NNNO[ONO
a25 undefined milk()	LYNOSNNO
a25 undefined milk(-	MWOOSMNO
a25 undefined seller	YTPNPIMN
a25 undefined seller(-	OWRONMOO
a25 undefined unknown1	NVPNUMMN
a25 undefined unknown2	RSRNSMMM
a25 undefined unknown3	RTTPRLLM
a25 under food()	PLUPOPPP
a25 up chatter	RNTPLPPP
a25 up detail	YOLPMPPP
a25 up food2	SULPMPPP
a25 very aunit	NPPPOXLP
a25 very food()	K]LONOPP
a25 wait #exact	VPPPPQIP
a25 wait food()	UMLPSPPP
a25 waiting a	VPPPPJPP
a25 walk a	SPPPPNPP
a25 was chatter	\\KOOMOOO
a25 was food2	WKPPPPPP
a25 was unknown3	WIPPPPPP
a25 way food()	JTOPSPPP
a25 we food(-	WKOPPPPP
a25 we unknown3	JSPPUPPP
a25 week #02	WOPPPIRP
a25 week #03	TNPPPNPP
a25 week #04	WNOPONOP
a25 weighing measure	WPOPPONN
a25 weight detail	ONWPMPPP
a25 well a	]PPPPCPP
a25 went chatter	UNPPOPPP
a25 were #02	XNPPPJPP
a25 were #w2	LLPPPXPP
a25 were detail()	SMPPPPPP
a25 which #w1	VOPPRJOP
a25 which chatter	IPOPYPPP
a25 which detail	HTHO^PPP
a25 which detail(-	NPMPWOPP
a25 which food()	HUFO\`OOO
a25 which food(-	OLOPVPPP
a25 which food1	KPOOYOOO
a25 which food2	JWJOXOOO
a25 which food3	IVNPTPPP
a25 which measure	MSMPXNNO
a25 while a	JPPPPVPP
a25 while aunit	JPPOPUTO
a25 whipped detail(-	NOSPROPP
a25 whipped food()	LVPPOPPP
a25 wrapped food()	JPUPQPPP
a26 0 false #0/000	WNOPOOOO
a26 0 false #02size	OOOPOQSP
a26 0 false #03	UNMNRPPO
a26 0 false #exact	QNOONITW
a26 0 false #unit	OMOOOQPV
a26 0 false #w0	LLMMMLY\\
a26 0 false #w1	UMMNPNWN
a26 0 false #w2	SMOOMNUR
a26 0 false #w5	RMOOOWOO
a26 0 false aunit	MNNOPNUV
a26 0 false chatter	UOSPPNMN
a26 0 false detail	MKWTRONN
a26 0 false energy	MJLNIMYa
a26 0 false food()	TVQQPMKL
a26 0 false food1	UMNPWNMN
a26 0 false food2	TQOPTNLN
a26 0 false food3	UPQORNMN
a26 0 false measure	QKRNRJVR
a26 0 false unknown1	UORNQNMN
a26 0 false unknown2	RMUOSOMN
a26 0 false unknown3	URQQONMN
a26 0 true #01	YNOONPNO
a26 0 true #02	UNNOOOSO
a26 0 true #03	ZNNONMQO
a26 0 true #04	TNOOSOOO
a26 0 true #05	TMOPOTOO
a26 0 true #exact	YPPPNMNO
a26 0 true #unit	YNTONFSN
a26 0 true #w0	XOPOQMJS
a26 0 true aunit	XPOPOKPP
a26 0 true chatter	\\MPNONNN
a26 0 true detail	PNVNQOOO
a26 0 true detail()	MPZPKOOP
a26 0 true energy	JLOONLT_
a26 0 true food()	NUQNTNNO
a26 0 true food1	TLQOSOOO
a26 0 true food2	OOUOROOO
a26 0 true measure	WOUOMKPN
a26 0 true seller	SSNOQNOO
a26 0 true unknown1	ZNMOOOOO
a26 0 true unknown2	USMONOOO
a26 0 true unknown3	ZQMNNOOO
a26 1 false #0,02	LKPPPZPP
a26 1 false #0/00	NLOOM\\NO
a26 1 false #01	NMNOPXPQ
a26 1 false #01size	NNOPOXNP
a26 1 false #02	PMONQWON
a26 1 false #02size	NOOPOUQP
a26 1 false #03	LQNOOWRN
a26 1 false #exact	NNOOTXKO
a26 1 false #unit	LQOOOXOO
a26 1 false #w0	PRRNMTPM
a26 1 false #w1	NNPNNWQN
a26 1 false #w2	LRPNOUQN
a26 1 false #w3	KROOPYNO
a26 1 false #w4	KQPPPVPP
a26 1 false aexact	MNPPPVPP
a26 1 false asize	MKNOMbNO
a26 1 false aunit	PNNNN[ON
a26 1 false chatter	XPQMQMNN
a26 1 false chatter--	PNPOWONO
a26 1 false detail	SSQMTMMM
a26 1 false detail(-	NWRORMMM
a26 1 false energy	SMOORVOL
a26 1 false food()	OTUNSMMM
a26 1 false food(-	NVRPTMMM
a26 1 false food-)	ORROSNNO
a26 1 false food1	RVQNPMNN
a26 1 false food2	TPRNSMNN
a26 1 false food3	NTUNRMNN
a26 1 false measure	LQQNMZON
a26 1 false measure()	LPOOPWQO
a26 1 false measure(-	MTUNRMNN
a26 1 false milk()	MXOORNNO
a26 1 false seller(-	LTWOONOO
a26 1 false unknown1	XQPNONNN
a26 1 false unknown2	VPPNRNNN
a26 1 true #00	[MOOONOO
a26 1 true #02	XMOOQMQO
a26 1 true #03	WIOOOPTO
a26 1 true #04	SMQOQNRO
a26 1 true #05	WKOOPKUO
a26 1 true #exact	WOOOLJVO
a26 1 true #unit	SMNOPKZN
a26 1 true #w0	TNMORKVP
a26 1 true #w1	YNNONOPO
a26 1 true #w4	YMPPPLPP
a26 1 true aunit	TNOOONSP
a26 1 true chatter	ZNNNRMNN
a26 1 true detail()	YNOOPNOO
a26 1 true energy	TMOPOLSS
a26 1 true food()	QTTMQMNN
a26 1 true food(-	OURNRNNN
a26 1 true food-)	ROUNRNNN
a26 1 true food--	OOOOXNOO
a26 1 true food1	XMQOONOO
a26 1 true food2	SORNRNOO
a26 1 true measure	TOPORPNN
a26 1 true measure(-	KUUOPOOO
a26 1 true seller(-	JYOOQOOO
a26 1 true unknown1	YMNORMOO
a26 1 true unknown2	VOQOPNOO
a26 1 true unknown3	TQRNPNOO
a26 2 false #01	LOOOURPO
a26 2 false #02	NRNONTRO
a26 2 false #03	LQOOOURO
a26 2 false #04	OTOPRNOP
a26 2 false #exact	NOOOTZHO
a26 2 false #unit	USNOOSJO
a26 2 false #w0	MOOOOXQN
a26 2 false #w1	WMOOOVIO
a26 2 false aunit	POPPOTOO
a26 2 false chatter	TOROONOO
a26 2 false chatter(-	NURORMNO
a26 2 false chatter--	OPRPPPOP
a26 2 false detail()	RRSOMOOO
a26 2 false food()	NPYNONOO
a26 2 false food(-	ORYNMNNO
a26 2 false food-)	OMOPXOOO
a26 2 false measure	RQMOPUNN
a26 2 false measure(-	SPUOKOOO
a26 2 false seller	OVOORLOO
a26 2 false unknown1	TSMOPNOO
a26 2 false unknown2	RRQPNOOP
a26 2 false unknown3	SNTNQNOO
a26 2 true #exact	LOOOMUWN
a26 2 true #w1	LNOOOZOO
a26 2 true #w1size	NOPPPVNP
a26 2 true #w3	JLOOQXTO
a26 2 true aunit	RNOOOUNO
a26 2 true chatter	UOPOQNOO
a26 2 true chatter()	MQVPONPO
a26 2 true chatter(-	VROOMOOO
a26 2 true food()	SOUNPNOO
a26 2 true food-)	QLNOYOOO
a26 2 true food--	RMMOXOOO
a26 2 true food1	UNROPNOO
a26 2 true food2	VRNOONOO
a26 2 true seller	TTOPOKPO
a26 2 true seller(-	JYOPPOPP
a26 2 true unknown2	VMNPRNPP
a26 2 true unknown3	ULOOTOPP
a26 3 false #01	NOPPOYLP
a26 3 false #02	KTOOPWLO
a26 3 false #exact	NPPPO]GO
a26 3 false #unit	OOOPPYLP
a26 3 false #w0	OOTPQQMP
a26 3 false a	JPPPRUPP
a26 3 false aunit	JOPPOYPP
a26 3 false detail(-	OVQOONOO
a26 3 false food()	PNUPOOOO
a26 3 false food(-	MRVOOOOO
a26 3 false food-)	QKLPYPPP
a26 3 false food--	OKLO]OOO
a26 3 false food1	LSXOLOOO
a26 3 false measure	PSOPTRJO
a26 3 false measure()	NOOOXPNO
a26 3 false measure(-	M[OOMNOO
a26 3 false seller	JYUOMMOO
a26 3 false unknown1	ISUPPPPP
a26 3 false unknown2	SROPLPPP
a26 3 true #01	QOPPOTMP
a26 3 true #02	LQOPNVPO
a26 3 true #exact	KOOOLWXM
a26 3 true #unit	LNOOOYOO
a26 3 true #w0	LOJPPXSO
a26 3 true #w1	NNOPOVOO
a26 3 true #w2	KNOOO[OO
a26 3 true aunit	MOPPPVOP
a26 3 true chatter	WMOPPNPP
a26 3 true detail(-	NZQOLOOO
a26 3 true detail--	ONNOXOOO
a26 3 true food(-	NXQOMOOO
a26 3 true food-)	NGKSaOOO
a26 3 true food--	ONMOZOOO
a27 #01  and egg	UIRPPPPP
a27 #01  and sugar	PNRPPPPP
a27 #02   durian	VJPPPPPP
a27 #02  ^ wing	PULPPPPP
a27 #02  and avocado	PUKPPPPP
a27 #02  and coffee	PKUPPPPP
a27 #02  and egg	PTLPPPPP
a27 #exact   cheddar	PMQPPSPP
a27 #exact   chip	QJUPPPPP
a27 #exact   cooky	MSPPPPPP
a27 #exact   grit	PSMPPPPP
a27 #exact   milk	OMVPOPPP
a27 #exact   raisin	PKUPPPPP
a27 #exact   sauce	OULPPPPP
a27 #exact   strawberry	PSMPPPPP
a27 #exact   topped	VJPPPPPP
a27 #exact   tortilla	PULPPPPP
a27 #exact comma  120	PQOPPPPP
a27 #unit   milk	NOUPOOPP
a27 #unit   sauce	PJWPPPPP
a27 #unit   syrup	PSNPPPPP
a27 #unit   tomato	MTOPPPPP
a27 #unit  ^ baguette	PTMPPPPP
a27 #unit  ^ butter	PSMPPPPP
a27 #unit  ^ rice	PWJPOPPP
a27 #unit  and coffee	PLTPPPPP
a27 #w0   kimbap	SMPPPPPP
a27 #w0  ^ rice	PRLOTPPP
a27 ^   1	LWPPOOPP
a27 ^   after	JVPPPPPP
a27 ^   arrived	TLPPPPPP
a27 ^   bit	TLPPPPPP
a27 ^   bowl	IYPPPOPP
a27 ^   bread	LWPPPNPP
a27 ^   bun	JWPPPOPP
a27 ^   cake	IXPPPOPP
a27 ^   cheese	KWOPPOPP
a27 ^   chewed	SMPPPPPP
a27 ^   chicken	KVPPPPPP
a27 ^   coffee	LWPPPMPP
a27 ^   cream	KVPPPOPP
a27 ^   curry	LUPPPPPP
a27 ^   doughnut	NSPPPPPP
a27 ^   egg	KVPPPOPP
a27 ^   filled	LTPPPPPP
a27 ^   for	FZPPPPPP
a27 ^   i	MSPPPPPP
a27 ^   is	UKPPPPPP
a27 ^   latte	KXPPONPP
a27 ^   lemon	OKPVPPPP
a27 ^   lowsugar	PMSPPPPP
a27 ^   lunch	WJPPPPPP
a27 ^   milk	HYPPPPPP
a27 ^   nail	WIPPPPPP
a27 ^   nigiri	TLPPPPPP
a27 ^   noodle	KXOPPOPP
a27 ^   pizza	LUPPPPPP
a27 ^   potato	LWOPPOPP
a27 ^   pudding	MSPPPPPP
a27 ^   quinoa	MSPPPPPP
a27 ^   rice	LZPPPLPP
a27 ^   roll	JXPPPNPP
a27 ^   run	TLPPPPPP
a27 ^   salad	LWPPPNPP
a27 ^   sandwich	JXPPOOPP
a27 ^   sauce	JVPPPPPP
a27 ^   set	HXPPPPPP
a27 ^   small	KUPPPPPP
a27 ^   smoothy	NSPPPPPP
a27 ^   soup	JSPPPTPP
a27 ^   spread	KUPPPPPP
a27 ^   stuck	TLPPPPPP
a27 ^   sushi	YGPPPPPP
a27 ^   taco	KVPPPPPP
a27 ^   thi	JVPPPPPP
a27 ^   thigh	WIPPPPPP
a27 ^   to	JVPPPPPP
a27 ^   toast	JWPPPPPP
a27 ^   topped	KUPPPPPP
a27 ^   vermicelli	UKPPPPPP
a27 ^   while	JVPPPPPP
a27 ^   white	MVPPPNPP
a27 ^   wrap	IWPPPPPP
a27 ^   x	JVPPPPPP
a27 ^   海带丝	MSPPPPPP
a27 ^  and rice	JWPPPPPP
a27 ^  with milk	JVPPPPPP
a27 a   base	LPTPPPPP
a27 a   bowl	PLUPOPPP
a27 a   box	JVPPPPPP
a27 a   bun	MNXPOPPP
a27 a   cup	MTOPPPPP
a27 a   latte	MWOPNOPP
a27 a   roll	PSOPPOPP
a27 a  ^ apple	OYIPPPPP
a27 a  ^ flake	PKUPPPPP
a27 a  ^ peach	OVLPPPPP
a27 a  ^ roll	MLWPPPPP
a27 alcohol()  with soda	PPTPLPPP
a27 alcohol() and  juice	PNXPJPPP
a27 alcohol() with and cracker	NUNPOPPP
a27 alcohol(-   lime	PVPPKPPP
a27 aunit   soup	NVMPPPPP
a27 aunit   syrup	OVLPPPPP
a27 aunit   yogurt	OUMPOPPP
a27 bean()   rice	PJRPTPPP
a27 bean()   tahini	PZMPIPPP
a27 bean-)   rice	PVNPMPPP
a27 bread()   2	PHOPXPPP
a27 bread() with and tomato	PLVPPPPP
a27 bread(-  ^ butter	PWPPIPPP
a27 cafe() with ^ sugar	OTQPLPPP
a27 cafe(-  ^ tea	OMMPWPPP
a27 cereal()   berry	OXNPKPPP
a27 cereal()   butter	PVNPLPPP
a27 cereal-) with  milk	NWMPOOPP
a27 chatter   2	MSPPPPPP
a27 chatter   apple	JSSPPPPP
a27 chatter   broth	NOTPOPPP
a27 chatter   chicken	NTOPPPPP
a27 chatter   chili	NNUPPPPP
a27 chatter   curry	LUPPPPPP
a27 chatter   kimchi	MSPPPPPP
a27 chatter   king	TOMPOPPP
a27 chatter   noodle	OTLPRPPP
a27 chatter   rice	JQRORROP
a27 chatter   shake	NRPPQPPP
a27 chatter   红烧肉	SMPPPPPP
a27 chatter  ^ almond	OUMOPPPP
a27 chatter  ^ bacon	VNLPPPPP
a27 chatter  ^ butter	TLOOSPPP
a27 chatter  and broccoli	KVOPPPPP
a27 chatter  and butter	TMPPPPPP
a27 chatter  and cheese	LTQOPPPP
a27 chatter  and marmalade	MUOOOPPP
a27 chatter  and orange	VMMPPPPP
a27 chatter  with break	MSPPPPPP
a27 chatter with  egg	PUKPPPPP
a27 chatter with  rice	PMTPPPPP
a27 chatter with comma i	UNOPPOPP
a27 cheese()   balsamic	PUOPLPPP
a27 cheese()   olive	PTPPLPPP
a27 cheese()   salad	PJOPWPPP
a27 cheese()  ^ salad	PKPPUPPP
a27 cured()   cucumber	PTPPLPPP
a27 cured()   tomato	PISPUPPP
a27 cured-)   sandwich	POOPSPPP
a27 cured-) and  roll	PMPPTPPP
a27 detail   bread	NNOPUPPP
a27 detail   coffee	POPPRPPP
a27 detail   dill	POLPUPPP
a27 detail   potato	PQNPRPPP
a27 detail   ranch	PTPPLPPP
a27 detail   rice	NNNPWPPP
a27 detail  ^ water	TMOPQPPP
a27 detail with ^ butter	PULPOPPP
a27 dish()   chutney	PVNPLPPP
a27 dish()   egg	PRWPHPPP
a27 dish()   onion	PSTPJPPP
a27 dish()   parmesan	PVMPMPPP
a27 dish()   rice	STOPJPPP
a27 dish()   salad	PYNPJPPP
a27 dish()   soup	P]JPJPPP
a27 dish()   剩	VLRPLPPP
a27 dish()  ^ salad	PUPPLPPP
a27 dish()  ^ vegetable	PKMPYPPP
a27 dish() and  soup	PTPPLPPP
a27 dish() with  cake	PMTPOPPP
a27 dish() with and extra	OKWPOPPP
a27 dish() with and vegetable	PMNPVPPP
a27 dish() with comma cheese	PNMPVPPP
a27 dish(-   300	WPPPIPPP
a27 dish(-   croissant	POPPRPPP
a27 dish(-   fry	PMPPTPPP
a27 dish(-   papad	PJOPVPPP
a27 dish(-   relish	PUPPKPPP
a27 dish(-   salad	PHOPYPPP
a27 dish(-  ^ mayonnaise	ONKPXPPP
a27 dish(-  ^ roll	OPMPTPPP
a27 dish-)   at	NSSPLPPP
a27 dish-)   bowl	PMOPTPPP
a27 dish-)   feta	PMMPVPPP
a27 dish-)   half	PLUPOPPP
a27 dish-)   pickle	PWMPLPPP
a27 dish-)   raita	PUMPNPPP
a27 dish-)   tea	PUKPPPPP
a27 dish-)   trimming	PPNPSPPP
a27 dish-)  ^ beef	PNMPUPPP
a27 dish-) and  rice	P[OPGPPP
a27 dish-) and  wrap	PMPPSPPP
a27 dish-) comma  was	XMMPOPPP
a27 dish-) stop  her	VNOPNOPP
a27 dish-) with  butter	PLUPPPPP
a27 dish-) with  carrot	OKWPOPPP
a27 dish-) with  curry	PVKPPPPP
a27 dish-) with  soup	PVKPOPPP
a27 dish-) with ^ cheese	PRLPSPPP
a27 dish-) with ^ pea	PULPOPPP
a27 dish-) with ^ rice	OOKPWPPP
a27 dish-) with and carrot	PJVPPPPP
a27 dish-) with and tomato	PJVPPPPP
a27 dish-) with with side	PQOPPPPP
a27 dish--  ^ dry	PPRPNPPP
a27 dish-- with and tea	PUNPMPPP
a27 drink(-  ^ water	OOMPUPPP
a27 egg()   rice	PULPPPPP
a27 egg()   roll	PKPPUPPP
a27 egg()   toast	OWPPJPPP
a27 egg() and  bun	PLPPUPPP
a27 fish()   albarino	PVNPLPPP
a27 fish()   cucumber	PUPPKPPP
a27 fish()   half	PXMPKPPP
a27 fish()   rice	PVRPIPPP
a27 fish()   tomato	PVMPLPPP
a27 fish() with  sauce	PLNPWPPP
a27 fish-)   soup	PTOPMPPP
a27 fish-) comma ^ papadum	PKVPPPPP
a27 food2   bun	PPKPUPPP
a27 food2   chip	PKNPWPPP
a27 food2  ^ kiwi	MOPPTPPP
a27 food2  ^ tea	PSPPMPPP
a27 food2  comma tomato	PPTPLPPP
a27 food2 with ^ water	OMVPNPPP
a27 food3   soup	OPNPSPPP
a27 fruit()   muffin	PLOPVPPP
a27 fruit()   oat	PLOPVPPP
a27 fruit()   oatmeal	PIPPXPPP
a27 fruit()   refresher	PIOPXPPP
a27 fruit()   salad	PIOPYPPP
a27 fruit()   seed	PVLPNPPP
a27 fruit()   shake	PMOPTPPP
a27 fruit()   smoothy	PINPYPPP
a27 fruit()  ^ almond	PZPPGPPP
a27 fruit()  ^ cream	PPLPUPPP
a27 fruit()  ^ jam	PNLPWPPP
a27 fruit()  ^ tea	OLOPUPPP
a27 grain()   cheese	PPVPKPPP
a27 grain()   dressing	PPMPSPPP
a27 grain()   egg	PVLPNPPP
a27 grain()   sauce	PTOPNPPP
a27 grain()   soup	PQRPMPPP
a27 grain()  comma vegetable	PONPTPPP
a27 grain() and ^ sambal	PLTPPPPP
a27 grain(-  ^ rice	OLLPZPPP
a27 grain-) with  sauce	PMMPXPPP
a27 measure   vegetable	PSQPLPPP
a27 measure  ^ egg	PQLPSPPP
a27 meat()   pasta	PPMPTPPP
a27 meat()   sauce	PVPPJPPP
a27 meat()   soup	PLNPVPPP
a27 meat()   wrap	PLOPUPPP
a27 meat() and  stew	POMPSPPP
a27 meat() and ^ cabbage	PPMPSPPP
a27 meat-)   potato	PTOPMPPP
a27 meat-)   salad	PVOPKPPP
a27 meat-) with  rice	PUMPOPPP
a27 milk-) and  syrup	PVKPPPPP
a27 nut()   dressing	PPLPUPPP
a27 nut()   rice	PLOPUPPP
a27 nut()   salad	PJPPVPPP
a27 nut()   tea	PTOPMPPP
a27 nut-)   toast	PKMPXPPP
a27 nut-) with and fruit	PMKPXPPP
a27 potato() with  sauce	PLPPTPPP
a27 potato-) with ^ egg	PPVPKPPP
a27 sandwich() with  bread	POIPXPPP
a27 sandwich() with  chicken	PLUPOPPP
a27 sandwich(-   bean	PTPPLPPP
a27 sandwich(- with with onion	PPVPKPPP
a27 sandwich-)   bun	PMUPNPPP
a27 sandwich-)   coffee	PXNPJPPP
a27 sandwich-) with  bread	POVPMPPP
a27 sandwich-) with  chip	PWJPOPPP
a27 sandwich-) with ^ ketchup	PVJPPPPP
a27 sauce()   coffee	PVOPKPPP
a27 sauce()   milk	PNVPMPPP
a27 sauce()   salad	PWPPJPPP
a27 sauce() with  rice	PSMPPPPP
a27 sauce(-  ^ cream	NNNPWPPP
a27 sauce(-  and onion	PUPPKPPP
a27 shake-)  ^ banana	PWJPOPPP
a27 snack()   coke	PWOPKPPP
a27 snack() comma  coated	PONPSPPP
a27 snack(-   cup	PPRPNPPP
a27 snack-) with  butter	PTMPOPPP
a27 soup()   no	PNPUMPPP
a27 soup-)   bisque	PMMPVPPP
a27 soup-)  ^ ayam	PNLPVPPP
a27 soup-)  ^ soup	OMNPVPPP
a27 soup-) with  noodle	PLUPOPPP
a27 soup-) with ^ milk	PKWPMPPP
a27 spice()   rice	PLLPXPPP
a27 sweet()   bar	PMNPVPPP
a27 sweet()   chocolate	POXPJPPP
a27 sweet()   cracker	PPVPJPPP
a27 sweet()   egg	PHUPTPPP
a27 sweet()  ^ milk	PUPPKPPP
a27 sweet() with  tea	PVLPNPPP
a27 sweet() with and filling	PKQPUPPP
a27 sweet(-  ^ tea	PWPPIPPP
a27 sweet-)   banana	PWNPLPPP
a27 sweet-)   bean	PMVPMPPP
a27 sweet-)   cooky	PLNPUPPP
a27 sweet-)   fudge	POSPNPPP
a27 sweet-)   salt	PPSPNPPP
a27 sweet-)  ^ strawberry	PVRPHPPP
a27 unknown1   cheese	OPJWPPPP
a27 unknown1   cream	NNNWPPPP
a27 unknown1   for	UNPMPPPP
a27 unknown1   onion	PMOTPPPP
a27 unknown1   sauce	ONNUOPPP
a27 unknown1  ^ banana	KUPPPPPP
a27 unknown1  ^ chicken	NOOUPPPP
a27 unknown1  ^ crisp	SNPPPPPP
a27 unknown1  ^ fry	KQPTPPPP
a27 unknown1  ^ milk	NOOUOPPP
a27 unknown2   bread	TMPPOPPP
a27 unknown3   noodle	PVOPLPPP
a27 unknown3   potato	OUOPMPPP
a27 unknown3   빼고	MNNVPPPP
a27 vegetable()   baguette	PJOPWPPP
a27 vegetable()   cheese	PRQPNPPP
a27 vegetable()   dressing	PPXPHPPP
a27 vegetable()   feta	PQTPKPPP
a27 vegetable()   gravy	PVLPMPPP
a27 vegetable()   juice	PGOPZPPP
a27 vegetable()   mayonnaise	POUPMPPP
a27 vegetable()   salad	PLOPUPPP
a27 vegetable()   sandwich	PMOPUPPP
a27 vegetable()   soup	PIOPYPPP
a27 vegetable()  ^ mayonnaise	POUPLPPP
a27 vegetable()  ^ noodle	POUPLPPP
a27 vegetable()  ^ parmesan	PTOPMPPP
a27 vegetable()  ^ salad	PIPPWPPP
a27 vegetable()  and rice	PPUPKPPP
a27 vegetable() and  soup	PIPPXPPP
a27 vegetable() comma and onion	PLLPYPPP
a27 vegetable() stop  sauce	PKPPVPPP
a27 vegetable() with  mayonnaise	PPTPKPPP
a27 vegetable(-   mushroom	PPUPKPPP
a27 vegetable(-   rice	PMOPTPPP
a27 vegetable-)   avocado	PUQPKPPP
a27 vegetable-)   potato	PTOPMPPP
a27 vegetable-)   rice	P]KPIPPP
a27 vegetable-)   tofu	PUOPMPPP
a27 vegetable-)  ^ rice	PWPPIPPP
a27 vegetable-) and  soup	PKOPVPPP
a27 vegetable-) with ^ vinaigrette	OUMPNPPP
a27 yogurt()   creamer	PMOPUPPP
a27 yogurt-)   honey	PVKPOPPP
a27 yogurt-)  ^ strawberry	PKYPLPPP
a28 #01  and egg	UIRPPPPP
a28 #01  and sugar	PNRPPPPP
a28 #02   durian	VJPPPPPP
a28 #02  ^ wing	PULPPPPP
a28 #02  and avocado	PUKPPPPP
a28 #02  and coffee	PKUPPPPP
a28 #02  and egg	PTLPPPPP
a28 #exact   cheddar	PMQPPSPP
a28 #exact   chip	QJUPPPPP
a28 #exact   cooky	MSPPPPPP
a28 #exact   grit	PSMPPPPP
a28 #exact   milk	OMVPOPPP
a28 #exact   raisin	PKUPPPPP
a28 #exact   sauce	OULPPPPP
a28 #exact   strawberry	PSMPPPPP
a28 #exact   topped	VJPPPPPP
a28 #exact   tortilla	PULPPPPP
a28 #exact comma  120	PQOPPPPP
a28 #unit   milk	NOUPOOPP
a28 #unit   sauce	PJWPPPPP
a28 #unit   syrup	PSNPPPPP
a28 #unit   tomato	MTOPPPPP
a28 #unit  ^ baguette	PTMPPPPP
a28 #unit  ^ butter	PSMPPPPP
a28 #unit  ^ rice	PWJPOPPP
a28 #unit  and coffee	PLTPPPPP
a28 #w0   kimbap	SMPPPPPP
a28 #w0  ^ rice	PRLOTPPP
a28 ^   1	LWPPOOPP
a28 ^   after	JVPPPPPP
a28 ^   arrived	TLPPPPPP
a28 ^   bit	TLPPPPPP
a28 ^   bowl	IYPPPOPP
a28 ^   bread	LWPPPNPP
a28 ^   bun	JWPPPOPP
a28 ^   cake	IXPPPOPP
a28 ^   cheese	KWOPPOPP
a28 ^   chewed	SMPPPPPP
a28 ^   chicken	KVPPPPPP
a28 ^   coffee	LWPPPMPP
a28 ^   cream	KVPPPOPP
a28 ^   curry	LUPPPPPP
a28 ^   doughnut	NSPPPPPP
a28 ^   egg	KVPPPOPP
a28 ^   filled	LTPPPPPP
a28 ^   for	FZPPPPPP
a28 ^   i	MSPPPPPP
a28 ^   is	UKPPPPPP
a28 ^   latte	KXPPONPP
a28 ^   lemon	OKPVPPPP
a28 ^   lowsugar	PMSPPPPP
a28 ^   lunch	WJPPPPPP
a28 ^   milk	HYPPPPPP
a28 ^   nail	WIPPPPPP
a28 ^   nigiri	TLPPPPPP
a28 ^   noodle	KXOPPOPP
a28 ^   pizza	LUPPPPPP
a28 ^   potato	LWOPPOPP
a28 ^   pudding	MSPPPPPP
a28 ^   quinoa	MSPPPPPP
a28 ^   rice	LZPPPLPP
a28 ^   roll	JXPPPNPP
a28 ^   run	TLPPPPPP
a28 ^   salad	LWPPPNPP
a28 ^   sandwich	JXPPOOPP
a28 ^   sauce	JVPPPPPP
a28 ^   set	HXPPPPPP
a28 ^   small	KUPPPPPP
a28 ^   smoothy	NSPPPPPP
a28 ^   soup	JSPPPTPP
a28 ^   spread	KUPPPPPP
a28 ^   stuck	TLPPPPPP
a28 ^   sushi	YGPPPPPP
a28 ^   taco	KVPPPPPP
a28 ^   thi	JVPPPPPP
a28 ^   thigh	WIPPPPPP
a28 ^   to	JVPPPPPP
a28 ^   toast	JWPPPPPP
a28 ^   topped	KUPPPPPP
a28 ^   vermicelli	UKPPPPPP
a28 ^   while	JVPPPPPP
a28 ^   white	MVPPPNPP
a28 ^   wrap	IWPPPPPP
a28 ^   x	JVPPPPPP
a28 ^   海带丝	MSPPPPPP
a28 ^  and rice	JWPPPPPP
a28 ^  with milk	JVPPPPPP
a28 a   base	LPTPPPPP
a28 a   bowl	PLUPOPPP
a28 a   box	JVPPPPPP
a28 a   bun	MNXPOPPP
a28 a   cup	MTOPPPPP
a28 a   latte	MWOPNOPP
a28 a   roll	PSOPPOPP
a28 a  ^ apple	OYIPPPPP
a28 a  ^ flake	PKUPPPPP
a28 a  ^ peach	OVLPPPPP
a28 a  ^ roll	MLWPPPPP
a28 aunit   soup	NVMPPPPP
a28 aunit   syrup	OVLPPPPP
a28 aunit   yogurt	OUMPOPPP
a28 chatter   2	MSPPPPPP
a28 chatter   apple	JSSPPPPP
a28 chatter   broth	NOTPOPPP
a28 chatter   chicken	NTOPPPPP
a28 chatter   chili	NNUPPPPP
a28 chatter   curry	LUPPPPPP
a28 chatter   kimchi	MSPPPPPP
a28 chatter   king	TOMPOPPP
a28 chatter   noodle	OTLPRPPP
a28 chatter   rice	JQRORROP
a28 chatter   shake	NRPPQPPP
a28 chatter   红烧肉	SMPPPPPP
a28 chatter  ^ almond	OUMOPPPP
a28 chatter  ^ bacon	VNLPPPPP
a28 chatter  ^ butter	TLOOSPPP
a28 chatter  and broccoli	KVOPPPPP
a28 chatter  and butter	TMPPPPPP
a28 chatter  and cheese	LTQOPPPP
a28 chatter  and marmalade	MUOOOPPP
a28 chatter  and orange	VMMPPPPP
a28 chatter  with break	MSPPPPPP
a28 chatter with  egg	PUKPPPPP
a28 chatter with  rice	PMTPPPPP
a28 chatter with comma i	UNOPPOPP
a28 chatter--   no	PPUPLPPP
a28 detail   bread	NNOPUPPP
a28 detail   coffee	POPPRPPP
a28 detail   dill	POLPUPPP
a28 detail   potato	PQNPRPPP
a28 detail   ranch	PTPPLPPP
a28 detail   rice	NNNPWPPP
a28 detail  ^ water	TMOPQPPP
a28 detail with ^ butter	PULPOPPP
a28 detail() stop  sauce	PKPPVPPP
a28 food()   1	PMTPPPPP
a28 food()   100	PJPPVPPP
a28 food()   2	PJOPWPPP
a28 food()   after	OMMPXPPP
a28 food()   albarino	PVNPLPPP
a28 food()   ball	PJNPXPPP
a28 food()   balsamic	POTPMPPP
a28 food()   banana	PXNPKPPP
a28 food()   bar	OKNPYPPP
a28 food()   base	POUPLPPP
a28 food()   bean	PVSPHPPP
a28 food()   bhaji	PSOPNPPP
a28 food()   burger	OLNPVPPP
a28 food()   burrito	OHOPZPPP
a28 food()   cap	PUOPLPPP
a28 food()   casserole	PLOPUPPP
a28 food()   cauliflower	PMWPLPPP
a28 food()   cheese	ORUPJPPP
a28 food()   chocolate	PQWPIPPP
a28 food()   chutney	PTTPIPPP
a28 food()   coated	PMPPTPPP
a28 food()   corn	PVRPGPPP
a28 food()   cranberry	PXNPKPPP
a28 food()   cream	PLVPOPPP
a28 food()   creamer	PMOPUPPP
a28 food()   croissant	PKOPWPPP
a28 food()   cucumber	PZNPGPPP
a28 food()   cup	PKOPVPPP
a28 food()   curd	POQPQPPP
a28 food()   dal	PVSPHPPP
a28 food()   don	PLMPWPPP
a28 food()   drumstick	PNPPRPPP
a28 food()   dry	PMOPTPPP
a28 food()   ear	PWOPJPPP
a28 food()   fajita	PKOPVPPP
a28 food()   feta	PLTPQPPP
a28 food()   flavored	PNWPKPPP
a28 food()   ghee	PMUPOPPP
a28 food()   ginger	POVPKPPP
a28 food()   granola	PWQPHPPP
a28 food()   gravy	PVOPKPPP
a28 food()   honey	PTRPJPPP
a28 food()   kimchi	P\\JPLPPP
a28 food()   konjac	PMSPOPPP
a28 food()   latte	PINPYPPP
a28 food()   lemon	PPVPJPPP
a28 food()   lettuce	PTSPIPPP
a28 food()   lime	PXPPHPPP
a28 food()   mayonnaise	TKSPNPPP
a28 food()   mein	PLPPTPPP
a28 food()   milk	PNXPLPPP
a28 food()   muffin	PONPSPPP
a28 food()   mushroom	PMWPMPPP
a28 food()   no	PNPUMPPP
a28 food()   nori	PPTPMPPP
a28 food()   oatmeal	PNNPTPPP
a28 food()   olive	PYNPIPPP
a28 food()   omelette	PINPYPPP
a28 food()   one	OMKPYPPP
a28 food()   pack	PJMPYPPP
a28 food()   panini	PILP[PPP
a28 food()   parfait	PIOPXPPP
a28 food()   pasta	PLLPXPPP
a28 food()   pea	NYPPIPPP
a28 food()   pepper	POXPIPPP
a28 food()   pickle	PTSPJPPP
a28 food()   pistachio	PVMPMPPP
a28 food()   plum	PXNPJPPP
a28 food()   pork	PMOPUPPP
a28 food()   refresher	PIOPXPPP
a28 food()   rice	QRNPOPPP
a28 food()   rioja	POWPKPPP
a28 food()   salad	PJKP\\PPP
a28 food()   sandwich	OJMP[PPP
a28 food()   sauce	NXLOPPPO
a28 food()   seed	PZLPJPPP
a28 food()   shake	PLOPUPPP
a28 food()   shared	POTPMPPP
a28 food()   small	OUPPLPPP
a28 food()   smoothy	PHMP[PPP
a28 food()   soda	PLNPWPPP
a28 food()   spinach	PXNPIPPP
a28 food()   sprout	PXNPKPPP
a28 food()   stew	PSMPPPPP
a28 food()   strawberry	PXLPLPPP
a28 food()   syrup	PUNPMPPP
a28 food()   taco	OLOPVPPP
a28 food()   tagliatelle	PJOPWPPP
a28 food()   to	NPNPUPPP
a28 food()   tofu	PVQPJPPP
a28 food()   tomato	OXOPJPPP
a28 food()   trifle	PYLPLPPP
a28 food()   turnip	PYMPJPPP
a28 food()   udon	OLPPUPPP
a28 food()   wine	PSQPLPPP
a28 food()   wrap	OGNP\\PPP
a28 food()   ほうれん草のおひたし	OXMPLPPP
a28 food()   剩	VLRPLPPP
a28 food()   味噌汁	MVOPMPPP
a28 food()   在家	NXOPKPPP
a28 food()  ^ apple	PXOPIPPP
a28 food()  ^ arugula	P[KPJPPP
a28 food()  ^ avocado	PWQPHPPP
a28 food()  ^ baguette	PGRPWPPP
a28 food()  ^ banana	OWOPKPPP
a28 food()  ^ beef	PPSPNPPP
a28 food()  ^ broccoli	PWOPJPPP
a28 food()  ^ bun	PMKPYPPP
a28 food()  ^ cabbage	PTRPKPPP
a28 food()  ^ cheese	PPXPIPPP
a28 food()  ^ chip	PNOPSPPP
a28 food()  ^ cream	PQKPTPPP
a28 food()  ^ cucumber	PZOPGPPP
a28 food()  ^ egg	PTSPJPPP
a28 food()  ^ green	PXNPKPPP
a28 food()  ^ honey	PUUPHPPP
a28 food()  ^ lime	PXOPIPPP
a28 food()  ^ marinara	PJOPWPPP
a28 food()  ^ noodle	POSPNPPP
a28 food()  ^ oil	PMLPXPPP
a28 food()  ^ onion	PTQPKPPP
a28 food()  ^ parmesan	PVPPJPPP
a28 food()  ^ pasta	PJOPWPPP
a28 food()  ^ pickle	PVPPKPPP
a28 food()  ^ potato	PSSPKPPP
a28 food()  ^ ragu	PLOPTPPP
a28 food()  ^ roll	MMLPZPPP
a28 food()  ^ sauce	OFLP_PPP
a28 food()  ^ slaw	PNKPXPPP
a28 food()  ^ soup	OKOPXPPP
a28 food()  ^ sugar	OLLPYPPP
a28 food()  ^ tea	OONPTPPP
a28 food()  ^ toast	POOPSPPP
a28 food()  ^ watermelon	PSTPJPPP
a28 food()  and cheese	PNVPMPPP
a28 food()  and roll	PJMPYPPP
a28 food()  comma vegetable	PMJPYPPP
a28 food()  stop toast	PPVPJPPP
a28 food()  with egg	PLKPYPPP
a28 food()  with rice	OOLPVPPP
a28 food()  with soda	PPTPLPPP
a28 food() and  bagel	PGPPZPPP
a28 food() and  baguette	PIOPYPPP
a28 food() and  bar	PLPPTPPP
a28 food() and  bun	PIOPXPPP
a28 food() and  cheese	OTUPIPPP
a28 food() and  cream	PLOVQPPP
a28 food() and  flatbread	PJOPWPPP
a28 food() and  fry	PUOPNPPP
a28 food() and  oatmeal	PLOPUPPP
a28 food() and  panini	PKOPVPPP
a28 food() and  pita	PHOPXPPP
a28 food() and  roll	PHPPYPPP
a28 food() and  sandwich	OJQPXPPP
a28 food() and  soup	PYIPOPPP
a28 food() and  wrap	PLPPUPPP
a28 food() and ^ cabbage	PRLPSPPP
a28 food() and ^ fry	PVMONPPP
a28 food() and ^ latte	PWLPMPPP
a28 food() and ^ mushroom	PVIPQPPP
a28 food() and ^ sambal	PLTPPPPP
a28 food() and ^ water	OLXPNPPP
a28 food() and comma 1	PPJPVPPP
a28 food() and with sauce	PKQPTPPP
a28 food() comma  coated	OMQPSPPP
a28 food() comma  covered	ONUPNPPP
a28 food() comma  filled	ONTPOPPP
a28 food() comma  onion	PJWPPPPP
a28 food() comma  roasted	PKZPLPPP
a28 food() comma  rolled	PLUPOPPP
a28 food() comma and baguette	PMMPVPPP
a28 food() comma and spinach	PTLPPPPP
a28 food() comma comma 120	PKNPWPPP
a28 food() comma comma homemade	OMMPWPPP
a28 food() comma comma vegetable	PJNPXPPP
a28 food() comma with side	PWIPPPPP
a28 food() line ^ rice	PVKPOPPP
a28 food() with  butter	PZHPOPPP
a28 food() with  cake	PMTPOPPP
a28 food() with  dip	PWJPOPPP
a28 food() with  lane	YMLPOPPP
a28 food() with  mayonnaise	POVPKPPP
a28 food() with  oil	PWKPNPPP
a28 food() with  rice	OQHPYPPP
a28 food() with  sauce	OKKP\\PPP
a28 food() with ^ kaya	PJVPPPPP
a28 food() with ^ mustard	OZIPOPPP
a28 food() with ^ raisin	PKMPXPPP
a28 food() with ^ rice	NWRPJPPP
a28 food() with ^ sugar	OQUPLPPP
a28 food() with ^ tomato	PLMPXPPP
a28 food() with and almond	OWLPOPPP
a28 food() with and apple	PJVPPPPP
a28 food() with and broccoli	PULPPPPP
a28 food() with and chip	PWKPOPPP
a28 food() with and cracker	NUNPOPPP
a28 food() with and filling	PKQPUPPP
a28 food() with and mozzarella	PTLPPPPP
a28 food() with and parmesan	PYHPOPPP
a28 food() with and salad	OTOPNPPP
a28 food() with and tomato	ONTPOPPP
a28 food() with and vegetable	PQLPTPPP
a28 food() with comma 120	PNOPTPPP
a28 food() with comma cheese	PNMPVPPP
a28 food() with comma tomato	PPKPVPPP
a28 food(-   1	OJMPZPPP
a28 food(-   2	OLMPYPPP
a28 food(-   300	WPPPJPPP
a28 food(-   croissant	PNPPRPPP
a28 food(-   cup	PPRPOPPP
a28 food(-   fry	PLPPTPPP
a28 food(-   half	SFNPZPPP
a28 food(-   lime	PUPPKPPP
a28 food(-   papad	PJOPWPPP
a28 food(-   relish	PUPPKPPP
a28 food(-   rice	OLTPSOOP
a28 food(-   salad	PHOPZPPP
a28 food(-  ^ mayonnaise	ONKPXPPP
a28 food(-  ^ noodle	OOMPUPPP
a28 food(-  ^ tea	PWOPJPPP
a28 food(- and  at	PKPPVPPP
a28 food(- with  cream	PXMPMPPP
a28 food(- with with onion	PPVPKPPP
a28 food-)   avocado	PYNPJPPP
a28 food-)   bagel	OHNP[PPP
a28 food-)   banana	PZNPIPPP
a28 food-)   bisque	PMMPVPPP
a28 food-)   bowl	PKOPWPPP
a28 food-)   broccoli	PTOPNPPP
a28 food-)   broth	PNUPMPPP
a28 food-)   bun	PJQPVPPP
a28 food-)   burger	OMLPXPPP
a28 food-)   cabbage	PUPPKPPP
a28 food-)   co	PTPPLPPP
a28 food-)   coffee	OSNPOPPP
a28 food-)   coke	PXNPKPPP
a28 food-)   cooky	PLNPUPPP
a28 food-)   creamer	PMOPTPPP
a28 food-)   cucumber	POUPMPPP
a28 food-)   curd	PYKPMPPP
a28 food-)   doughnut	PMNPVPPP
a28 food-)   feta	PQLPSPPP
a28 food-)   green	PWNPKPPP
a28 food-)   half	PLTPPPPP
a28 food-)   honey	PZJPLPPP
a28 food-)   kimchi	P[JPLPPP
a28 food-)   lababdar	PSPPMPPP
a28 food-)   lettuce	POVPKPPP
a28 food-)   mango	PKVPOPPP
a28 food-)   meal	TUPPHPPP
a28 food-)   milk	OTUPIPPP
a28 food-)   mushroom	PMVPNPPP
a28 food-)   onion	PPSPLPPP
a28 food-)   pie	PNKPWPPP
a28 food-)   pork	OLXPLPPP
a28 food-)   raita	PWMPLPPP
a28 food-)   rice	OWLPNPPP
a28 food-)   salad	PVKPPPPP
a28 food-)   sandwich	PIOPYPPP
a28 food-)   sauce	ORTPMPOP
a28 food-)   soup	PRMPRPPP
a28 food-)   spinach	PZNPIPPP
a28 food-)   sugar	PPPPQPPP
a28 food-)   toast	ONMPVPPP
a28 food-)   tofu	PWQPIPPP
a28 food-)   tomato	PVOPLPPP
a28 food-)   trimming	PPNPSPPP
a28 food-)   water	PUNPMPPP
a28 food-)   肉松	PUOPLPPP
a28 food-)  ^ apple	PUNPMPPP
a28 food-)  ^ ayam	PMHP[PPP
a28 food-)  ^ banana	OZKPLPPP
a28 food-)  ^ beef	PNMPUPPP
a28 food-)  ^ biscuit	OMMPWPPP
a28 food-)  ^ chocolate	PKYPMPPP
a28 food-)  ^ ciabatta	PJPPVPPP
a28 food-)  ^ cucumber	PWOPKPPP
a28 food-)  ^ lemonade	POLPVPPP
a28 food-)  ^ pineapple	PPWPJPPP
a28 food-)  ^ refresher	PNPPSPPP
a28 food-)  ^ sabzi	PKOPVPPP
a28 food-)  ^ salsa	PRTPJPPP
a28 food-)  ^ soup	OLMPXPPP
a28 food-)  ^ spinach	PXNPJPPP
a28 food-)  ^ tomato	PVOPKPPP
a28 food-)  with rice	PLXPMPPP
a28 food-) and  bean	OXPPJOPP
a28 food-) and  bun	PLPPUPPP
a28 food-) and  roll	PMPPSPPP
a28 food-) and  salad	PKPPUPPP
a28 food-) and  sandwich	PJPPWPPP
a28 food-) and  wrap	UJPPRPPP
a28 food-) and  yogurt	PUPPLPPP
a28 food-) and ^ rice	PWKPNPPP
a28 food-) comma  crust	POMPUPPP
a28 food-) comma  was	XMMPOPPP
a28 food-) comma ^ papadum	PKUPPPPP
a28 food-) stop  her	VNOPNOPP
a28 food-) with  bit	PLUPOPPP
a28 food-) with  carrot	OKWPOPPP
a28 food-) with  chip	PWKPOPPP
a28 food-) with  cream	PVOPLPPP
a28 food-) with  curry	PWJPOPPP
a28 food-) with  dip	PULPOPPP
a28 food-) with  egg	PORPOPPP
a28 food-) with  filling	PNTPOPPP
a28 food-) with  for	OOSPOPPP
a28 food-) with  from	PJYPNPPP
a28 food-) with  inside	PMTPPPPP
a28 food-) with  onion	PKUPPPPP
a28 food-) with  pok	PLUPPPPP
a28 food-) with  rice	PWOPLPPP
a28 food-) with  ring	PTMPPPPP
a28 food-) with  soup	PSKPSPPP
a28 food-) with  street	TONPOPPP
a28 food-) with ^ egg	OTQPLPPP
a28 food-) with ^ jam	M[KPNPPP
a28 food-) with ^ kaya	PSNPOPPP
a28 food-) with ^ lemon	PLUPPPPP
a28 food-) with ^ pea	PULPOPPP
a28 food-) with ^ pickle	PUKPPPPP
a28 food-) with ^ ranch	PVKPOPPP
a28 food-) with ^ vegetable	PKOPVPPP
a28 food-) with ^ vinaigrette	OUMPNPPP
a28 food-) with and carrot	PLUPOPPP
a28 food-) with and fruit	PMKPXPPP
a28 food-) with and iced	PVJPPPPP
a28 food-) with and nut	PMNPVPPP
a28 food-) with and spinach	PWJPOPPP
a28 food-) with and tomato	PMTPPPPP
a28 food-) with and vegetable	PGUPUPPP
a28 food-) with and vinegar	PKVPPPPP
a28 food-) with comma 120	PNJPXPPP
a28 food-) with comma vegetable	PNOPTPPP
a28 food-) with with side	PQOPPPPP
a28 food--   1	PMLPWPPP
a28 food--   bili	OPNPTPPP
a28 food--  ^ dry	PPRPNPPP
a28 food-- with and tea	PXNPKPPP
a28 food2   bun	PPKPUPPP
a28 food2   chip	PKNPWPPP
a28 food2  ^ kiwi	MOPPTPPP
a28 food2  ^ tea	PSPPMPPP
a28 food2  comma tomato	PPTPLPPP
a28 food2 with ^ water	OMVPNPPP
a28 food3   soup	OPNPSPPP
a28 measure   vegetable	PSQPLPPP
a28 measure  ^ egg	PQLPSPPP
a28 unknown1   cheese	OPJWPPPP
a28 unknown1   cream	NNNWPPPP
a28 unknown1   for	UNPMPPPP
a28 unknown1   onion	PMOTPPPP
a28 unknown1   sauce	ONNUOPPP
a28 unknown1  ^ banana	KUPPPPPP
a28 unknown1  ^ chicken	NOOUPPPP
a28 unknown1  ^ crisp	SNPPPPPP
a28 unknown1  ^ fry	KQPTPPPP
a28 unknown1  ^ milk	NOOUOPPP
a28 unknown2   bread	TMPPOPPP
a28 unknown3   noodle	PVOPLPPP
a28 unknown3   potato	OUOPMPPP
a28 unknown3   빼고	MNNVPPPP
a29  #0.02 	XNNOMNNT
a29  #0/00 	SLRONQRO
a29  #0/000 ^	UOOPOPOP
a29  #00 colon	WNOPNOOP
a29  #01 colon	XPOPPNLP
a29  #01 with	ZNPPONJP
a29  #02 	XLQOLNRP
a29  #02 colon	VOOPUMJP
a29  #02size ^	OOOPPOTP
a29  #03 	ZNPOOOMN
a29  #03 colon	XNOONNOO
a29  #04 	WMMNQQQN
a29  #04 colon	XOOPNONO
a29  #05 	XOQNKOMS
a29  #exact 	UOOPNKRQ
a29  #unit 	SMTOPQKP
a29  #unit ^	QMNOOLTV
a29  #unit with	TOPPPMQP
a29  #w0 comma	KPOOPPXP
a29  #w0 with	TONONNOU
a29  #w1 	ONOOQMUS
a29  #w2 	RMPNONTQ
a29  #w2 ^	SNNONNTR
a29  #w3 and	MLPOSVOP
a29  #w4 	[NNNNNPN
a29  #w5 	QMOOOWOO
a29  a 	WOOONIUP
a29  a stop	WPPPPKNP
a29  asize 	SMMONPVO
a29  aunit 	VNOONPPO
a29 0 #exact 	QOPPQQOO
a29 0 #exact comma	NPPPMMZO
a29 0 aunit 	HOOPO\\OP
a29 1 #02 	LOOORXNO
a29 1 #03 	KJOON^QO
a29 1 #exact comma	OPPPONTP
a29 1 #w0 and	MPPPOOVO
a29 1 #w0 with	OPOPONVO
a29 1 #w2 	MTOOUNNO
a29 1 #w3 	KLPPPYPP
a29 1 asize 	KLOON_NO
a29 1 aunit 	POPPPTNP
a29 2 #0/00 	PLOOP\\JO
a29 2 #01 	PKMNO]MO
a29 2 #01 line	SNOPOLTP
a29 2 #01 stop	YMPPOJRP
a29 2 #01 with	PPPPOMUP
a29 2 #02 	NNNNM^ON
a29 2 #02 and	QOPPNMWP
a29 2 #02 comma	MOOPNMZO
a29 2 #02 line	NNPPSSPP
a29 2 #02 stop	TOOPORNO
a29 2 #02 with	NOOOPMXO
a29 2 #02size 	ONOPOXNP
a29 2 #03 	LNNOM\`MN
a29 2 #03size 	KHOPO\`PP
a29 2 #04 	LINOR]PO
a29 2 #exact 	LNNOR^KM
a29 2 #exact comma	LPPPOOXO
a29 2 #exact line	OOPPOMWO
a29 2 #unit 	KQMOObJN
a29 2 #unit and	NNOPOOXN
a29 2 #unit comma	NOOOOMZO
a29 2 #unit line	OPPPPKXO
a29 2 #unit with	QOOPTJTO
a29 2 #w0 	RQQNMWML
a29 2 #w0 and	OONONNYO
a29 2 #w0 comma	QOOOOMVP
a29 2 #w0 with	OOOORMSQ
a29 2 #w1 	PKONO\\NN
a29 2 #w1 comma	YOPPPKNP
a29 2 #w1 with	TROONMRO
a29 2 #w1size 	NONOOXOO
a29 2 #w2 	MKONMbMN
a29 2 #w2 with	ONPPNNWP
a29 2 #w2size 	KKOON\`OO
a29 2 #w3 	HPOOP^NO
a29 2 #w4 	OKPPPWPP
a29 2 a 	QMNNO[NN
a29 2 a stop	VPPPPJPP
a29 2 a with	NTPPRHUP
a29 2 aexact 	NOPOPVOO
a29 2 asize 	QHNNMbNN
a29 2 aunit 	TMNNN\\LN
a29 2 aunit and	NPPPONWP
a29 2 aunit comma	VPPPPLPO
a29 2 aunit with	QOPPPKWO
a29 3 #02 	RNPOTOOO
a29 3 #02 colon	MVPPOMQP
a29 3 #02 with	QOOPNLWP
a29 3 #03 	QRPPQLQP
a29 3 #04 	VKOPPQOO
a29 3 #exact 	JOPPOVQR
a29 3 #unit 	RIOOOUUO
a29 3 #unit line	OPPPPNUO
a29 3 #w0 	KMOPVWMP
a29 3 #w2 	MUOORPNO
a29 3 #w2 with	NPPPPNUP
a29 3 #w3 	SMPPRPOP
a29 3 aunit 	MOPPPWOP
a29 4 #03 	QROORLRO
a29 4 #03 comma	UOPPPMPP
a29 4 #03size 	NKPPNVTP
a29 4 #04 	ROROQOOO
a29 4 #exact line	OPPPOLXO
a29 4 #exact stop	ROPPOHYO
a29 4 #unit 	QVOOOITO
a29 4 #unit comma	UOOPPKTN
a29 4 #unit with	OPOPOMWP
a29 4 #w2 	NXPPPKOP
a29 4 #w3 	TOOOOPPO
a29 4 #w4 	TUPPOJPO
a3 #0.002 002	]MNOMONO
a3 #0.003 003	ZNOONOOO
a3 #0.03 .03	YMOOONOO
a3 #0/000 /14	WMPPPLPP
a3 #01size ize	LMOOLXWO
a3 #02size ize	MMOONVUO
a3 #exact ctg	NMNNOSUR
a3 #exact tmg	VPPPPNNO
a3 #exact tml	MOOONWRP
a3 #exact toz	MNOONUTO
a3 #unit are	NNPPORUN
a3 #unit box	ONPPPPUO
a3 #unit can	NOOPOTSM
a3 #unit dle	OOOOPPVN
a3 #unit ful	NMOPORXL
a3 #unit hot	OSWPPNLN
a3 #unit oon	LLOONXWN
a3 #unit pot	UTPPOINQ
a3 #w0 lit	LNTONRKX
a3 #w0 red	LNOONUJ[
a3 #w1size ize	MNNONUVO
a3 #w2 few	ONPPNVOP
a3 #w2 w2a	OMOONVRO
a3 #x1 #x1	NMOOMSXO
a3 #x2 #x2	NOOONOWO
a3 a a	UMNNPTPN
a3 aexact toz	NOPOPVOO
a3 aunit bit	WPPPPLOP
a3 aunit box	NPOOOXMO
a3 aunit ful	KOOOOTQS
a3 aunit ick	VPPPPMOO
a3 aunit ide	VPPPPLOO
a3 aunit int	LPPPPRRP
a3 aunit nch	XPPPPLMP
a3 aunit ner	LNPPPXOO
a3 aunit ong	OTPPPMPP
a3 aunit oon	PNOOOWNO
a3 aunit oop	NPOPOVOP
a3 chatter ach	YNMPMPPP
a3 chatter ady	HTQPSPPP
a3 chatter ain	[NMOKPPP
a3 chatter ana	JUTPNPPP
a3 chatter and	EXRPQPPP
a3 chatter ant	ZIOPOPPP
a3 chatter art	JVPPQPPP
a3 chatter as	XONPLPPP
a3 chatter at	WNRPKPOP
a3 chatter ate	UMNPRPPP
a3 chatter bc	UOOPLPPP
a3 chatter day	VKSOMPPP
a3 chatter der	WOOPLPPP
a3 chatter dog	KOOPVPPP
a3 chatter eal	NOOPUPPP
a3 chatter eel	IOTRRPPP
a3 chatter een	QMRPPPPP
a3 chatter eft	XNNPMPPP
a3 chatter ega	JWPPOPPP
a3 chatter ell	OOQROPPP
a3 chatter end	YLNPNPPP
a3 chatter ent	WKOPOPPP
a3 chatter ere	YLOPMPPP
a3 chatter ert	QMPPSPPP
a3 chatter ess	QMVPLPPP
a3 chatter est	\\INMPPPP
a3 chatter fet	GUPPUPPP
a3 chatter for	[MNPKPOP
a3 chatter gao	KPSPRPPP
a3 chatter ght	aJMOJOOP
a3 chatter got	YKNPOPPP
a3 chatter gue	UNNPOPPP
a3 chatter had	ZNNPLOPP
a3 chatter has	WONPNPPP
a3 chatter hat	UQQOLOPP
a3 chatter hed	XJTPLPPP
a3 chatter her	XMNOOPPP
a3 chatter hey	]INPNOPP
a3 chatter his	XKOPOOPP
a3 chatter i	YNNOMOOO
a3 chatter ich	WKNPQPPP
a3 chatter ide	TULPLPPP
a3 chatter ile	WOOPLPPP
a3 chatter im	XNOOMPPP
a3 chatter ing	WISSMOOO
a3 chatter ink	JPOQVPPP
a3 chatter ish	\\IMOQPOP
a3 chatter it	WONONOPP
a3 chatter its	XNNPMPPP
a3 chatter kin	IOTSRPPP
a3 chatter lly	VRNPKPPP
a3 chatter lol	UPOPMPPP
a3 chatter mbo	ISOPVPPP
a3 chatter me	XKOPOOPP
a3 chatter mer	LQSPPPPP
a3 chatter mul	LUOPOPPP
a3 chatter mum	UMPPOOPP
a3 chatter my	XLNOQOOO
a3 chatter nty	[JOPNPPP
a3 chatter old	HWPPQPPP
a3 chatter ome	]LMOLOOP
a3 chatter one	NQTQLPPP
a3 chatter ong	HWOPSPPP
a3 chatter oon	WNNPMPPP
a3 chatter oop	XOOPIPPP
a3 chatter ore	WJVOKOOO
a3 chatter ork	XNNPNPPP
a3 chatter our	JROPUPPP
a3 chatter ous	VJPPQPPP
a3 chatter out	]MMPKPPP
a3 chatter pan	ISQPSPPP
a3 chatter pod	JLSPWPPP
a3 chatter rgy	GQRPWPPP
a3 chatter rst	YLOPMPPP
a3 chatter rvo	XHPPPPPP
a3 chatter sad	XOOPJPPP
a3 chatter sta	KOXPNPPP
a3 chatter tal	VMNPPPPP
a3 chatter ted	[GPPOPPP
a3 chatter ter	\\PMPJOOP
a3 chatter to	WONONPPP
a3 chatter too	XNOPLPPP
a3 chatter uch	YMMPNPPP
a3 chatter ugh	\\NLPKPPP
a3 chatter uh	XMOOOOPP
a3 chatter um	XMNPNOPP
a3 chatter ust	XPNNMPPP
a3 chatter ver	\\PKPJPPP
a3 chatter was	XNOPLPPP
a3 chatter way	WJMOTPOP
a3 chatter ybe	WNNPNPPP
a3 chatter yle	NNOPVPPP
a3 chatter ype	KPPPVPPP
a3 chatter zed	TMPPOPPP
a3 chatter(- ack	NZNPKPOP
a3 chatter(- air	OUOPOOOP
a3 chatter(- asy	MZNPMPOP
a3 chatter(- eal	SNOPROPP
a3 chatter(- kyo	MVOPOOPP
a3 chatter(- ome	KYOPNPPP
a3 detail .5%	YPJPNPPP
a3 detail 2%	NPNPVPPP
a3 detail 30%	RMSPNPPP
a3 detail aby	XLKPRPPP
a3 detail ack	KOWPPPPP
a3 detail ade	TNNPQPPP
a3 detail ain	NTTOLPPP
a3 detail aky	RJUPOPPP
a3 detail alt	KSKPWPPP
a3 detail ant	QRKOSOPP
a3 detail arm	URLPNPPP
a3 detail ced	JTSVKOOO
a3 detail ded	OTSOKPPP
a3 detail den	UJPQPPPP
a3 detail ein	UJNPTPPP
a3 detail ery	VMMPQPPP
a3 detail ess	JOPYOPPP
a3 detail ewy	RLUPOPPP
a3 detail fat	KQJP[OOO
a3 detail ffy	VKOPPPPP
a3 detail gan	HRTPSPPP
a3 detail gar	LPWOPPPP
a3 detail hed	KTWOMOOO
a3 detail ied	NWQONOOO
a3 detail ild	KURPPPPP
a3 detail ill	ZNLPMPPP
a3 detail ing	SLMPUPPP
a3 detail ipe	QKRPSPPP
a3 detail ite	IRTOSPPP
a3 detail ked	STTNJOOO
a3 detail led	RPWOKOOO
a3 detail lky	UMQPOPPP
a3 detail lla	LPUOQPPP
a3 detail ned	IRSQROOP
a3 detail ngy	TMOPPPPP
a3 detail oey	TLPPPPPP
a3 detail oky	RKUPNPPP
a3 detail ood	PRKPTPPP
a3 detail ort	XNJPQPPP
a3 detail ped	TTMPMPPP
a3 detail ple	UPPOMPPP
a3 detail raw	KQUOQPPP
a3 detail ted	OSSNNOOO
a3 detail thy	VKPPPPPP
a3 detail tra	XONOOOOO
a3 detail ved	QRUOIPPP
a3 detail ver	\\KKPOPPP
a3 detail wed	SSJPQPPP
a3 detail() ain	MOVOROOO
a3 detail() eet	UOUOLONO
a3 detail(- fat	OURPMOOP
a3 detail(- hed	SSPOLOOO
a3 detail(- iry	OQKPUPPP
a3 detail(- led	PUPOPNOO
a3 detail(- spy	PKUPOPPP
a3 food() ada	RSIPRPPP
a3 food() aji	NMPPWPPP
a3 food() aki	GWSPPPPP
a3 food() ame	OUOONPPP
a3 food() ano	LXOPMPPP
a3 food() asa	OVOPLPPP
a3 food() asi	OXPPJPPP
a3 food() ass	KTVPLPPP
a3 food() ata	JRMPXOPP
a3 food() ava	LOQPTPPP
a3 food() aya	NQRPPPPP
a3 food() bao	NUKPRPPP
a3 food() bap	QWOPJPPP
a3 food() bar	NVMPPPPP
a3 food() bba	ULPPPPPP
a3 food() ble	SIQOTPPP
a3 food() bzi	RKMPWPPP
a3 food() cab	XMLPOPPP
a3 food() cai	OUPPKPPP
a3 food() cao	PMTPOPPP
a3 food() cha	OXROHPPP
a3 food() coa	SKSPOPPP
a3 food() dal	TWOPGPPP
a3 food() dil	NVMPNPPP
a3 food() dip	VINPTPPP
a3 food() eno	NLPSRPPP
a3 food() ery	LURPNPPP
a3 food() gus	OXOPKPPP
a3 food() haa	LWLPQPPP
a3 food() han	OVLPOPPP
a3 food() her	UIOPTPPP
a3 food() ige	MXOPKPPP
a3 food() iki	N^OOGOPP
a3 food() ila	QPSPMPPP
a3 food() ile	LVPPNPPP
a3 food() ine	[LJOQPOP
a3 food() ini	LSVPLPPP
a3 food() iru	PXNPJPPP
a3 food() ish	ZIQOMPPP
a3 food() ite	N]NPIPPP
a3 food() itz	QOMPTPPP
a3 food() ket	OOVPMPPP
a3 food() lad	NRLMWPPP
a3 food() ler	ONWPLPPP
a3 food() let	PTMPOPPP
a3 food() lla	LMWPQPPP
a3 food() lon	PTTPHPPP
a3 food() mer	OPLPVPPP
a3 food() mus	KXNPOPPP
a3 food() ndi	OYJPOPPP
a3 food() ndy	VGQPSPPP
a3 food() nko	OK]PIPPP
a3 food() nta	MZLONPPP
a3 food() ofu	OLUOSOOO
a3 food() oja	ONNPUPPP
a3 food() oky	VOLNQPPP
a3 food() oll	VKNPRPPP
a3 food() ona	PVOPLPPP
a3 food() oro	VKQPNPPP
a3 food() oup	SLMQSPPP
a3 food() owl	WKOPPPPP
a3 food() own	RTMNOPPP
a3 food() peh	MMXPNPPP
a3 food() per	UMPPOPPP
a3 food() rib	PLUPOPPP
a3 food() rim	OWJPPPPP
a3 food() rin	NWSPIPPP
a3 food() sso	NOUPOPPP
a3 food() sty	WIOPRPPP
a3 food() ton	OFVRUPPP
a3 food() tou	OYLPLPPP
a3 food() tte	NQLPVPPP
a3 food() tto	KXPPMPPP
a3 food() tty	VLLPSPPP
a3 food() uan	OWKPOPPP
a3 food() uma	NXNPMPPP
a3 food() une	NWLPOPPP
a3 food() wal	NWNPNPPP
a3 food() yur	PTQPLPPP
a3 food() 冻柠茶	PWMPLPPP
a3 food() 卤蛋	OWMPLPPP
a3 food() 咕噜肉	POTPNPPP
a3 food() 大馄饨	PJPPWPPP
a3 food() 小龙虾	YKPPLPPP
a3 food() 烫青菜	PWLPNPPP
a3 food() 蛋花汤	PZOPGPPP
a3 food(- 5	VKOPPPPP
a3 food(- ach	UHNPUPPP
a3 food(- ade	PTQPLPPP
a3 food(- ahi	KUPPPPPP
a3 food(- ail	LUQPPPPP
a3 food(- ake	OWLPNPPP
a3 food(- ala	O[MPIPPP
a3 food(- all	MVOPNPPP
a3 food(- ard	OWMPNPPP
a3 food(- ari	PXMPLPPP
a3 food(- ary	PULPPPPP
a3 food(- bal	PQNPQPPP
a3 food(- cha	OONPTPPP
a3 food(- dal	LTOPRPPP
a3 food(- dle	PLMPWPPP
a3 food(- dog	PMNPUPPP
a3 food(- ell	PPWPJPPP
a3 food(- era	OWLPNPPP
a3 food(- ese	MWOQOOPP
a3 food(- hip	NXLPOPPP
a3 food(- ian	NSLTPPPP
a3 food(- ice	PMQOTOOO
a3 food(- ilk	QJRPUPPP
a3 food(- ime	PXKPMPPP
a3 food(- imp	LZPOLOPP
a3 food(- int	PWQPIPPP
a3 food(- iss	PLNPVPPP
a3 food(- lak	OTOPNPPP
a3 food(- mel	PTLPPPPP
a3 food(- ndy	PVNPMPPP
a3 food(- off	PTMPOPPP
a3 food(- ool	NWMPOPPP
a3 food(- opi	PULPOPPP
a3 food(- ork	QPIPXPPP
a3 food(- rye	O[LPJPPP
a3 food(- tea	NZJPOPPP
a3 food(- tti	NVKPPPPP
a3 food(- uit	OXPPIPPP
a3 food(- ula	PPSPNPPP
a3 food(- una	NK\\PMPPP
a3 food(- urt	PIUPSPPP
a3 food(- wan	PTMPOPPP
a3 food(- wer	PTKPQPPP
a3 food(- zi	VMOPNPPP
a3 food-) ack	RKOPUPPP
a3 food-) ada	OJLP\\PPP
a3 food-) ang	OJJP^PPP
a3 food-) ani	OIMP[PPP
a3 food-) ate	OMNPXPPP
a3 food-) bao	OMNPVPPP
a3 food-) bap	OKMPZPPP
a3 food-) dal	PJKP\\PPP
a3 food-) don	PMKPYPPP
a3 food-) dry	POZPGPPP
a3 food-) eak	OJNP[OOP
a3 food-) eal	RMLOXPOP
a3 food-) eam	OWPPKPPP
a3 food-) ger	OHLP^OOO
a3 food-) ian	OLKPZPPP
a3 food-) ice	O\\OOHOOO
a3 food-) ich	PJNPYPOP
a3 food-) ick	NLLP[PPP
a3 food-) ili	OMMPWPPP
a3 food-) ing	ODHOiPOO
a3 food-) iri	OLNPXPPP
a3 food-) ish	PKOPWPPP
a3 food-) ite	OIMP[PPP
a3 food-) ket	OMMPXPPP
a3 food-) lla	OMIP]POP
a3 food-) lly	PMNPVPPP
a3 food-) mak	PJNPYPPP
a3 food-) mee	OLJP\\PPP
a3 food-) ms	OOOPUOPP
a3 food-) ned	ROZPFOPP
a3 food-) nge	PPVPJPPP
a3 food-) nut	PJNPZOPP
a3 food-) oda	PUOPMPPP
a3 food-) ofu	PLHP]PPP
a3 food-) oil	RNNOTPOP
a3 food-) ole	OJNP[OPP
a3 food-) osa	OLMPXPPP
a3 food-) oti	PJOPXPPP
a3 food-) ous	PVPPJPPP
a3 food-) owl	SLKPXOOP
a3 food-) pok	PMLPXPPP
a3 food-) rma	OMLPXPPP
a3 food-) rry	OJKO_OOO
a3 food-) wal	ONNPUPPP
a3 food-) yam	PJNPYPPP
a3 food-- ant	ONMOXOOO
a3 food-- ese	OOOPTPPP
a3 food-- lic	PSOPNPPP
a3 food-- yam	P[NPHPPP
a3 food1 are	NLWPOPPP
a3 food1 ase	TOLORPOP
a3 food1 ced	TPPPMPPP
a3 food1 eal	UMPPNPPP
a3 food1 elt	NNUPPPPP
a3 food1 ent	NOPPTPPP
a3 food1 ght	VMOOOOPO
a3 food1 ilt	UPOPMPPP
a3 food1 ine	VONPNPPP
a3 food1 ing	ZMKOROOO
a3 food1 ken	MSTPNPPP
a3 food1 low	YONOMOOO
a3 food1 oat	WLOPOPPP
a3 food1 ool	VLOPOPPP
a3 food1 oot	JRSPTPPP
a3 food1 ree	PLNOXOOP
a3 food1 sed	JLOP\\PPP
a3 food1 sun	YKOPNPOP
a3 food2 ach	TORPLPPP
a3 food2 ade	NVNPNPPP
a3 food2 ake	NPNOVPPP
a3 food2 ant	ONUPOPPP
a3 food2 art	]IMOQPOP
a3 food2 ast	MNTPRPPP
a3 food2 aut	MWQPMPPP
a3 food2 but	LUPPPPPP
a3 food2 con	UPOPMPPP
a3 food2 der	HQQOXOOP
a3 food2 eal	ITTPOPPP
a3 food2 eat	KPROXOOO
a3 food2 eel	NMYPMPPP
a3 food2 ent	WOLPOPPP
a3 food2 erd	MMYPOPPP
a3 food2 gat	OOVPLPPP
a3 food2 ged	MSOPQPPP
a3 food2 gem	SUOMMPPP
a3 food2 ger	KXOPOPPP
a3 food2 her	[JOPMPPP
a3 food2 igh	JPWPPPPP
a3 food2 ilk	LWQPMPPP
a3 food2 ine	PNWOLPPP
a3 food2 ing	ZLNPNOPP
a3 food2 ion	GZPPPPPP
a3 food2 ish	I[QPMPPP
a3 food2 ium	TNKPUOPP
a3 food2 ked	PVNPMPPP
a3 food2 led	PSSPKPPP
a3 food2 ley	NOOPTPPP
a3 food2 lly	TLOOTPOO
a3 food2 med	LPKPZPPP
a3 food2 nch	LSNOUOPP
a3 food2 nse	ULPPPPPP
a3 food2 nut	KTQPQPPP
a3 food2 oaf	NONPUPPP
a3 food2 oam	RLPSPPPP
a3 food2 ood	NOROSOPP
a3 food2 ool	YKNPOPPP
a3 food2 oud	ULOPPPPP
a3 food2 red	]NOPGPPP
a3 food2 ree	NNNPVPPP
a3 food2 sea	UOOOOPPP
a3 food2 ste	NOLPXPPP
a3 food2 ter	TLKOVPOP
a3 food2 tir	UPOPMPPP
a3 food2 ton	UNMPQPPP
a3 food2 tty	TLPPPPPP
a3 food2 ube	VONPNPOP
a3 food2 umb	ONPNVPPP
a3 food2 ump	KNWPQPPP
a3 food2 ver	TLQQOPPP
a3 food2 yer	WNMPPPPP
a3 food3 ade	KQMPWPPP
a3 food3 aga	NRUPLPPP
a3 food3 ala	NLUOSPPP
a3 food3 ali	LNTPRPPP
a3 food3 ana	INPPZPPP
a3 food3 b	XLNPOPPP
a3 food3 can	XJQPOPOP
a3 food3 dan	OOTPOPPP
a3 food3 day	WMMPOPPP
a3 food3 din	JVNPSPPP
a3 food3 dr	VKPPPPPP
a3 food3 eek	IM[POPPP
a3 food3 eep	OXNPLPPP
a3 food3 egi	LQUPNPPP
a3 food3 eme	QJPPUPPP
a3 food3 fal	POUPMPPP
a3 food3 ian	STKOOPOP
a3 food3 ict	VLOPOPPP
a3 food3 ilo	KOUPPPPP
a3 food3 ina	NLVPRPPP
a3 food3 ing	LNPPXPPP
a3 food3 ish	INTPVPPP
a3 food3 ite	OYMPKPPP
a3 food3 ito	MMXQMPPP
a3 food3 kai	OVNPMPPP
a3 food3 lim	TLPPPPPP
a3 food3 lle	MVNPOPPP
a3 food3 llo	KLYPQPPP
a3 food3 m	\\MMPLPPP
a3 food3 mak	UNOPNPPP
a3 food3 mei	VNNPNPPP
a3 food3 mr	VKPPPPPP
a3 food3 mrs	ULOPPPPP
a3 food3 nog	LUPPPPPP
a3 food3 obo	OOVPMPPP
a3 food3 oji	PPUPLPPP
a3 food3 one	KKQPZPPP
a3 food3 p	ULOPRPPP
a3 food3 ram	TOOPNPPP
a3 food3 rte	ONTPPPPP
a3 food3 ssy	VOLPOPPP
a3 food3 t	TOOPOPPP
a3 food3 ter	NNOPVPPP
a3 food3 til	TNOPOPPP
a3 food3 ung	TNOPPPPP
a3 food3 wth	UMOPOPPP
a3 macro cro	UNOOROOO
a3 measure all	MOOOLSST
a3 measure ant	QTPPPMPP
a3 measure ash	PPOPNWMP
a3 measure bag	QMMOKWVO
a3 measure bar	QSOPVLLP
a3 measure bed	XOOPNOMO
a3 measure big	ULOOOKVP
a3 measure bit	TNNTQOLO
a3 measure der	XONPOMOR
a3 measure eaf	OTSOPNMO
a3 measure ful	ONOPMVQP
a3 measure hin	SQSPSKNO
a3 measure hot	QPOPVMNP
a3 measure ice	MMOPTQSO
a3 measure ick	VRSOOLLO
a3 measure ide	VOMOPPPP
a3 measure ini	LRVPLORO
a3 measure iny	WPNPMOPP
a3 measure l	SNNPLQTO
a3 measure lar	LSUPLNRQ
a3 measure lb	SVOPPJNP
a3 measure let	LPSPTQMO
a3 measure nch	NQNPOQUO
a3 measure nde	NOOPMTTP
a3 measure ner	SMOPMWNP
a3 measure oon	RNNONZLO
a3 measure oop	LNOPPTTP
a3 measure ped	XPOPLOMP
a3 measure rge	LSPPMPRT
a3 measure rop	PPPPTOMP
a3 measure tin	QMOPMSSO
a3 measure tle	YMNPNPOO
a3 measure uch	UNOPTMMP
a3 measure unk	OPOPUPMP
a3 measure vel	SNVPPMMP
a3 measure(- cup	MVOPPOPP
a3 measure(- ide	OSNPPPPP
a3 measure(- ini	OVIOVOOO
a3 seller ndi	NUPPNPPP
a3 seller tco	VKPPPOPP
a3 seller tsu	MSPPPPPP
a3 unknown1 aid	YNOPMNPP
a3 unknown1 ass	KUPPPPPP
a3 unknown1 ing	YLNOQNOO
a3 unknown1 ned	[KOPNNPP
a3 unknown1 oss	UPOPMPPP
a3 unknown1 ost	XMOPNOPP
a3 unknown1 out	SONOSOOO
a3 unknown1 ted	VOOPOOPP
a3 unknown2 ate	XKOPOPPP
a3 unknown2 ber	XMKPPPPP
a3 unknown2 bly	WLOPOPPP
a3 unknown2 der	XJPPOPPP
a3 unknown2 dle	[LNPMPOP
a3 unknown2 eat	RMWPKPPP
a3 unknown2 ent	\\KNOMOOO
a3 unknown2 ept	WJPPPPPP
a3 unknown2 ful	WJPPPPPP
a3 unknown2 ght	XONOMPPP
a3 unknown2 hed	\\MNOLOOO
a3 unknown2 igh	MPPPSPPP
a3 unknown2 led	WLMOSOOO
a3 unknown2 ley	JVPPPPPP
a3 unknown2 lly	LWPPNPPP
a3 unknown2 lob	SNPPPPPP
a3 unknown2 ned	TLUOMOOO
a3 unknown2 nus	ZNNPLPPP
a3 unknown2 oly	NNTPPPPP
a3 unknown2 ond	UPLPPPPP
a3 unknown2 sed	UMSPLPPP
a3 unknown2 sly	VMNPPPPP
a3 unknown2 tly	PLUPPPPP
a3 unknown2 ved	VOPPLPPP
a3 unknown2 vil	KUPPPPPP
a3 unknown2 wed	SNPPOPPP
a3 unknown2 zed	WNOPMPPP
a3 unknown3 abt	UKPPPPPP
a3 unknown3 aca	NPSPPPPP
a3 unknown3 adi	[NOPIPPP
a3 unknown3 ado	IPOPYPPP
a3 unknown3 agi	TLPPPPPP
a3 unknown3 aka	YONOLPPP
a3 unknown3 alt	KWPPNPPP
a3 unknown3 ama	ITUPNPPP
a3 unknown3 and	MKYPPPPP
a3 unknown3 ang	MQWOLPPP
a3 unknown3 ara	HXPPPPPP
a3 unknown3 ase	JNOPYPPP
a3 unknown3 ash	TMOPPPPP
a3 unknown3 ata	JTMPUPPP
a3 unknown3 aut	MMXPOPPP
a3 unknown3 ave	WMOONPPP
a3 unknown3 boy	UMOPOPPP
a3 unknown3 cai	IZOPOPPP
a3 unknown3 cha	JWQPPPPP
a3 unknown3 chi	IZOPNPPP
a3 unknown3 cik	NVOPNPPP
a3 unknown3 dnt	ZLNOMPPP
a3 unknown3 eck	SKTPOPPP
a3 unknown3 ein	UKPPPPPP
a3 unknown3 ent	UMOPPPPP
a3 unknown3 ess	YJOPOPPP
a3 unknown3 frm	VONPMPPP
a3 unknown3 ful	[GOPPPPP
a3 unknown3 gan	JQOPVPPP
a3 unknown3 gen	KWPPOPPP
a3 unknown3 hen	LNOPWPPP
a3 unknown3 ica	IVQPPPPP
a3 unknown3 ich	ISOPUPPP
a3 unknown3 iku	PNUPNPPP
a3 unknown3 inc	UNOPNPPP
a3 unknown3 ine	YLMPOPPP
a3 unknown3 ing	VPMPMPPP
a3 unknown3 ino	INOPZPPP
a3 unknown3 int	KUPPPPPP
a3 unknown3 ire	LPPPTPPP
a3 unknown3 iso	JUVPLPPP
a3 unknown3 ito	IXPPOPPP
a3 unknown3 iya	WJPPPPPP
a3 unknown3 jin	UPMPNPPP
a3 unknown3 ked	OMWPNPPP
a3 unknown3 km	UPOPNPPP
a3 unknown3 let	KUPPPPPP
a3 unknown3 ley	WLPPMPPP
a3 unknown3 mad	SMPPPPPP
a3 unknown3 med	WKOPPPPP
a3 unknown3 men	MTRPNPPP
a3 unknown3 nah	WLNPPPPP
a3 unknown3 ncl	UOOPMPPP
a3 unknown3 nd	TOOPNPPP
a3 unknown3 nda	KXPPNPPP
a3 unknown3 ndo	QSOPOPPP
a3 unknown3 ned	PLVPNPPP
a3 unknown3 nny	LMPPYPPP
a3 unknown3 oat	UKPPPPPP
a3 unknown3 ofu	LWOPNPPP
a3 unknown3 oji	RMNPSPPP
a3 unknown3 ole	LPUPPPPP
a3 unknown3 ood	VLMPRPPP
a3 unknown3 oon	VJPPPPPP
a3 unknown3 ory	XIPPPPPP
a3 unknown3 osa	LWPPNPPP
a3 unknown3 owy	VLPPPPPP
a3 unknown3 per	TMPPPPPP
a3 unknown3 pms	VLOPOPPP
a3 unknown3 ppa	XIOPPPPP
a3 unknown3 ram	VKOPPPPP
a3 unknown3 rba	LRRPPPPP
a3 unknown3 rio	KPWPOPPP
a3 unknown3 rs	ULOPPPPP
a3 unknown3 s	VNPPNPPP
a3 unknown3 shi	MVROMPPP
a3 unknown3 tan	LMWPPPPP
a3 unknown3 ted	ULOPPPPP
a3 unknown3 tel	NTTPJPPP
a3 unknown3 tik	KQPPUPPP
a3 unknown3 ton	VNNPPPPP
a3 unknown3 top	XKOPNPPP
a3 unknown3 tti	MTPPPPPP
a3 unknown3 udu	MWPPMPPP
a3 unknown3 uez	MSPPPPPP
a3 unknown3 uke	LXNPNPPP
a3 unknown3 uro	VMOPNPPP
a3 unknown3 uyu	LYMPOPPP
a3 unknown3 y	VPLPOPPP
a3 unknown3 に	TMOPPPPP
a3 unknown3 トール	TPOPNPPP
a3 unknown3 事给	VLOPOPPP
a3 unknown3 司楼下	VJPPPPPP
a3 unknown3 味	NONPUPPP
a3 unknown3 夜	TLPPPPPP
a3 unknown3 奶	LPOSRPPP
a3 unknown3 干	MNUPPPPP
a3 unknown3 斋啡	LUOPOPPP
a3 unknown3 甜	NUOOPPPP
a3 unknown3 要	TPONPPPP
a3 unknown3 豉	MPPPTPPP
a3 unknown3 走葱	MOOWNPPP
a3 unknown3 里	UOOPMPPP
a3 unknown3 食咗	VOOPLPPP
a3 unknown3 饮	TJPPRPPP
a3 unknown3 香干	JSOPTPPP
a3 unknown3 麦皮	LQPPTPPP
a3 unknown3 보카도	NPSPOPPP
a3 unknown3 빼고	UOOPNPPP
a30  #01 colon	QPOPXLNP
a30  #02 stop	LOPPPWOP
a30  #05 	QONOSLNU
a30  #exact colon	RPPPUPKO
a30  #w0 comma	MOOPPWOO
a30  #w1 comma	KOOPSVOO
a30  #w2 with	OOOPOVNP
a30  a and	MPPPOUPP
a30  aunit with	ROPPPQOP
a30 0 #exact 	SPOPTLQM
a30 0 #exact colon	OPPPNXKO
a30 0 #unit 	ROTPORMO
a30 0 #unit with	JPOPOYOP
a30 0 aunit and	MOPPOVOP
a30 0 aunit with	ROOOOSOO
a30 1 #02 	PPROSPLP
a30 1 #02 colon	MPOPNYNP
a30 1 #exact comma	OPPPPRQN
a30 1 #unit 	OOOPOUPO
a30 1 #unit with	NPPPPXMO
a30 1 aunit and	NPOPOUOP
a30 2 #0.02 	QNNNNOYN
a30 2 #01 comma	OOMOOYNO
a30 2 #01 line	OOOOOZLO
a30 2 #01 with	OOOPOWNP
a30 2 #02 	TNOOLNVR
a30 2 #02 colon	MONONQZO
a30 2 #02 comma	MNNONSTR
a30 2 #02 with	ROOOOVMO
a30 2 #03 	TNNOKNZO
a30 2 #04 	NOOPNOXP
a30 2 #exact 	OOOOMQUQ
a30 2 #exact colon	OPOPOJVS
a30 2 #exact stop	NPPPOL\\K
a30 2 #exact with	OPPPPUMO
a30 2 #unit 	NNPOLOWS
a30 2 #unit with	ZONOOUJL
a30 2 #w0 colon	OPRPONMV
a30 2 #w0 with	PSMOOVOL
a30 2 #w1 	UMONLOWP
a30 2 #w2 comma	NNNOOTQS
a30 2 #w4 	IONOPO\\O
a30 2 #x2 	OOOPNPVP
a30 2 a stop	QPOPNSOO
a30 2 aunit 	IONONRWT
a30 2 aunit stop	JOPPPYOP
a30 3 #0.02 	ZOOOMNOO
a30 3 #02 	UNPOROON
a30 3 #02 line	VOPPONOP
a30 3 #05 	WONPNPOO
a30 3 #w0 comma	PPUPPKRP
a30 3 #w2 and	POPOOXMP
a30 3 #w4 	UPOOOPOO
a30 4 #02 	UPOPOSKP
a30 4 #03 	VNQOKRNR
a30 4 #04 	RNUOPOOO
a30 4 #04 colon	[NNONONO
a30 4 #05 	WMQNOOSL
a30 4 #05 comma	ZONOOONN
a30 4 #05 with	XOOONOON
a30 4 #exact 	UOOONOMS
a30 4 #exact stop	OPPPPQPQ
a30 4 #unit 	VPOPOSIQ
a30 4 #unit colon	MPPPOOWN
a30 4 #w3 	XNMMQLUN
a30 4 #w4 	XONNORNO
a30 4 #w5 	VOPOOOOO
a30 4 a with	KPPPNXPP
a31 #0.02 food() false	NLPPPWPP
a31 #0.02 food() true	JMPPPYPP
a31 #0.02 unknown3 false	XLPPPMPP
a31 #0/00 chatter false	WQTPOLKO
a31 #0/00 food() undefined	ONOPN[MP
a31 #0/000 ^ undefined	UOOPOPOP
a31 #01 #01 false	VNPPPLPP
a31 #01 #unit false	JOPPPXPP
a31 #01 chatter false	TPOOOJTO
a31 #01 chatter undefined	WOOPPRIP
a31 #01 detail(- false	NOOPOWPO
a31 #01 food() false	PMNOPYNO
a31 #01 food() true	TPOPOJTP
a31 #01 food() undefined	ONOOPVMR
a31 #01 food2 false	MOPPPSRP
a31 #01 unknown2 false	UOPPNOOP
a31 #01size food() false	OOOPOYMO
a31 #02 #03 false	NOOPOQTP
a31 #02 a false	WOPPPKPP
a31 #02 chatter true	XNRPOMNO
a31 #02 detail true	MOOPN[MP
a31 #02 detail(- true	KNOPOaIO
a31 #02 energy undefined	WPPPPJPP
a31 #02 food() false	KPOOOTVO
a31 #02 food() true	NLNON^PO
a31 #02 food(- false	LUOOMOUO
a31 #02 food(- true	LJOONdIO
a31 #02 food1 false	SOPPTJPP
a31 #02 food2 false	MYRPOJOP
a31 #02 food3 false	UOOPOSLO
a31 #02 food3 true	GSPPORRS
a31 #02 unknown1 true	XOPPSGPP
a31 #02 unknown3 false	WORPOKNP
a31 #02 unknown3 undefined	QPSPQQJP
a31 #02size ^ undefined	OOOPPOTP
a31 #02size food(- true	OOPPPVMP
a31 #03 #04 false	ZNPPONKP
a31 #03 chatter false	VPOOOONO
a31 #03 detail true	MOPPOVPP
a31 #03 detail(- true	MMOPN[OO
a31 #03 food() false	HQOOQXPO
a31 #03 food() true	IKOOLbRO
a31 #03 food(- true	KNOONYRO
a31 #03 food1 false	TPPPPPLP
a31 #03 food1 true	SPPPPOOP
a31 #03 food2 false	LRTPTLNP
a31 #03 food3 false	ZLOPOONO
a31 #03 seller false	LNPPPVPP
a31 #03 unknown3 undefined	TOPPONQP
a31 #04 chatter false	NTOOQMTO
a31 #04 food() false	LQUPQOPP
a31 #04 food() true	NLOPPYPO
a31 #04 food(- true	LJPPP\\PP
a31 #04 food1 true	WMPPPMPP
a31 #04 food2 false	PUOPONPP
a31 #04 food2 true	QMOPOUOP
a31 #04 food3 true	UOPPOOOP
a31 #04 unknown2 true	TOPPPNPP
a31 #04 unknown3 false	WMOONMSO
a31 #04 unknown3 undefined	UOOPOOPP
a31 #05 chatter false	SROOSLOO
a31 #05 food() false	KSOPMOXO
a31 #05 food() true	OKOPTUPP
a31 #05 food() undefined	VQOPOMOO
a31 #05 food1 false	YLPPPMPP
a31 #05 food2 false	UOOOQOOO
a31 #05 unknown1 false	WMPPPNPO
a31 #05 unknown1 true	VNPPONPO
a31 #05 unknown3 true	YLOPMQON
a31 #exact #exact false	IOPPOVUO
a31 #exact chatter false	VOPPOISP
a31 #exact chatter undefined	LPPPOMQW
a31 #exact detail true	KPPPOVRP
a31 #exact detail undefined	KPPPOLYP
a31 #exact detail(- false	LOOOMXSN
a31 #exact detail(- true	MOPPOQTO
a31 #exact food() false	POOONTSN
a31 #exact food() true	QPPPQTLO
a31 #exact food3 undefined	MPPPPVPO
a31 #exact seller false	PPPPPVKP
a31 #exact unknown1 false	UPPPPJSO
a31 #exact unknown3 undefined	NPPPOZKO
a31 #unit #02 false	OPOPOMWO
a31 #unit #03 false	SOPPPLRO
a31 #unit #exact undefined	NOOPONWP
a31 #unit #unit false	LNOPPPXP
a31 #unit ^ undefined	QMNOOLTV
a31 #unit chatter false	RPNONNUN
a31 #unit chatter(- false	ONPPPYKP
a31 #unit detail true	MOPPPVOP
a31 #unit detail(- false	NQOPOTPO
a31 #unit food() true	QOOOOVMO
a31 #unit food() undefined	MLOOOVSP
a31 #unit food(- false	PROONUNO
a31 #unit food(- true	TMPPOPPP
a31 #unit food1 false	PPPPPWKP
a31 #unit food3 false	NMOPOUSO
a31 #unit seller false	ONPPPTPP
a31 #unit unknown1 false	SPTPOJRO
a31 #unit unknown2 undefined	NOPPPRMU
a31 #unit unknown3 undefined	LOOPOQWO
a31 #w0 #01 false	OOOOROTN
a31 #w0 #02 false	MOMONN[P
a31 #w0 #unit false	NPOPOOWO
a31 #w0 #w0 false	PUOPOLMT
a31 #w0 #w2 undefined	UPPPPPMO
a31 #w0 a false	OOOOOOVP
a31 #w0 chatter false	TPNOOMQQ
a31 #w0 detail(- false	RNOPTSLN
a31 #w0 food() false	NQOOOWPM
a31 #w0 food() undefined	OMSOMYON
a31 #w0 food(- false	JRNOQWQN
a31 #w0 food2 true	OPTPSNOM
a31 #w0 seller false	LMOPPWOQ
a31 #w0 unknown1 false	XOOPPNNO
a31 #w0 unknown3 false	NTOPOLWN
a31 #w1 chatter false	WOOOOLQO
a31 #w1 chatter true	ZPOPOJOP
a31 #w1 chatter undefined	[PPPONIP
a31 #w1 detail false	NOOOOWOO
a31 #w1 detail(- false	MNOOMZOO
a31 #w1 food() false	RNNONWOO
a31 #w1 food() undefined	MROOORSO
a31 #w1 food(- false	PMOOPUPO
a31 #w1 measure false	XNOONNNO
a31 #w1 unknown1 false	VPPPPLOP
a31 #w1size food() false	OONPPYMP
a31 #w2 #w1 false	NOPPOPUP
a31 #w2 ^ undefined	SNNONNTR
a31 #w2 chatter false	TNOOOLWO
a31 #w2 chatter true	WMOOOTKO
a31 #w2 detail true	LNPPPRVP
a31 #w2 detail() false	LMOOO[NO
a31 #w2 detail(- true	QLOPOWOO
a31 #w2 energy false	MOPPPMPX
a31 #w2 food() true	TKNONXOO
a31 #w2 food(- false	LTPPPQPP
a31 #w2 food(- true	QKOOOZNO
a31 #w2 food2 true	SNVPPMMP
a31 #w2 unknown1 false	TPPPPPMP
a31 #w2 unknown1 true	USPPPLNO
a31 #w2 unknown2 false	MPOPPVOP
a31 #w2 unknown2 true	PWPPPKPP
a31 #w3 #w4 undefined	VPPPMONP
a31 #w3 chatter true	WOOOONOO
a31 #w3 detail() true	MOPPOVPP
a31 #w3 detail(- true	LNPPPWOP
a31 #w3 food() undefined	XQPPPGPP
a31 #w3 unknown1 false	TPPPOOOP
a31 #w3 unknown2 false	KOPPPWPP
a31 #w3 unknown3 undefined	MOOPNPXP
a31 #w4 chatter false	ZMOONOOO
a31 #w4 food() true	OLPPPWPP
a31 a chatter(- false	GOPPRYOP
a31 a detail undefined	QPPPPKOU
a31 a detail(- false	QOOOMVOO
a31 a food() true	NPPPOUOP
a31 a food() undefined	OOOOQSQO
a31 a food(- false	JOOOQZNO
a31 a food1 false	QPPPONRP
a31 a food3 undefined	LPPPOVOP
a31 a milk(- false	MPPPOUPP
a31 a seller false	NPPPOTPP
a31 a unknown1 false	WPPPPJPP
a31 a unknown2 false	RPPPOOQP
a31 a unknown2 undefined	WPPPOLOP
a31 aexact chatter false	WOPPNNOP
a31 asize chatter false	XNNOONQO
a31 asize chatter(- false	KMPPPZPP
a31 asize detail(- false	LNOOOYOO
a31 asize food() undefined	NNOOOYOO
a31 asize food2 false	MNPPPVOP
a31 aunit a false	QPPPOKVO
a31 aunit chatter(- false	HOPPO[OP
a31 aunit detail false	NOOOOXMO
a31 aunit detail(- false	NOOPOWOO
a31 aunit food() false	KPOOOZNO
a31 aunit food() true	MOPPPWNP
a31 aunit food(- false	ONOOO[MO
a31 aunit food2 false	KOPPPYOO
a31 aunit food3 undefined	KPPPPUPP
a31 aunit measure false	KPPPPWOP
a31 aunit unknown1 false	VPPPPKPP
a31 aunit unknown2 false	OOOOOTQO
a31 aunit unknown3 undefined	MOPPP[KP
a4  #02	PKOMPWSO
a4  #exactmg	UPPPPONO
a4  #unitbox	ONPPPPUO
a4  #unitpacket	NMOPOTWL
a4  #unitplate	LNOPOMZP
a4  #unitpot	NUPPPKOS
a4  #unitshot	OSXPPMLN
a4  #unitstick	MMPPPUSO
a4  #w0shared	LOOONUJZ
a4  #w0sizehalf	JJOOOXWO
a4  #w0split	KMNPOYKW
a4  #w0three	RSOPPMTL
a4  #w1size	NOOPNTTP
a4  #w2few	OOPPNUOP
a4  #x1	NMOOMSXO
a4  #x2	NOOPNOWP
a4  196	PJPVPPPP
a4  30%	RMSPNPPP
a4  4.5%	UPMPNPPP
a4  abt	UKPPPPPP
a4  across	UPOPMPPP
a4  after	RTOPLPPP
a4  air	KVQPOPPP
a4  aka	YONOLPPP
a4  amul	JWPPOPPP
a4  andhra	MOVPOPPP
a4  applesauce	PXLPMPPP
a4  apricot	MSMPSPPP
a4  as	VOPPLPPP
a4  at	cMIPIPPP
a4  ate	UNPPMPPP
a4  aunitbag	IOPPOVUO
a4  aunitbit	VPPPPNMO
a4  aunitshot	LPPPPTPP
a4  aunitside	YPPPPJON
a4  aunitslice	LOOOPTTO
a4  baby	VPJROPPP
a4  bake	OOOOTPPP
a4  bakery	VOKOQPPP
a4  bakewell	POVPKPPP
a4  balsamic	PSSPKPPP
a4  bamboo	MPYPKPPP
a4  bao	OQKPUPPP
a4  bar	RLNOYPKO
a4  barbecue	MPOPVOPP
a4  bathed	SNPPOPPP
a4  batter	ONKPWPPP
a4  bc	UOOPLPPP
a4  beancurd	OKQOUPPP
a4  beef	NOPOTPPP
a4  been	KOSPSPPP
a4  beer	MVKOSPPP
a4  before	WOOPLPPP
a4  belly	NNNPWPPP
a4  benedict	TKOPRPPP
a4  beside	WOOPKPPP
a4  between	WOPPKPPP
a4  birthday	UHRPRPPP
a4  biscotti	NSOPPPPP
a4  blanket	VLPPPPPP
a4  blitzed	UPOPMPPP
a4  blob	SNPPPPPP
a4  boat	VLOPOPPP
a4  bolognese	JPNPXPPP
a4  bone	HRTRQPPP
a4  bottle	LMLPOTYO
a4  bottled	LTPPPPPP
a4  box	QONOXPKO
a4  bran	KNJP]PPP
a4  breadstick	OVOPMPPP
a4  breakfast	POOPTOOP
a4  breast	NMUPQPPP
a4  brewed	\\KLPMPPP
a4  broth	RNINYPPP
a4  brunch	YKPPMPPP
a4  built	UPOPMPPP
a4  bun	NJRQUPPP
a4  butadon	UPOPLPPP
a4  butatama	LQUPNPPP
a4  buttermilk	NVNPNPPP
a4  cacik	NUOPNPPP
a4  caffeine	UNNOOPPP
a4  cake	MOMPXPPP
a4  campari	PTQPKPPP
a4  can	VKNOKQVO
a4  canned	KTWPKPPP
a4  canteen	XJPPNPPP
a4  casserole	MLROVPPP
a4  champagne	UKPPPPPP
a4  chestnut	KTPPQPPP
a4  chicken	KNQNZOOO
a4  chow	ONNPVPPP
a4  chunk	OPOPUPMP
a4  cilantro	MLOZOPPP
a4  clementine	L[LPMPPP
a4  cloud	ULOPPPPP
a4  club	HTOPVPPP
a4  cocoa	TKQPPPPP
a4  cod	NRJPWPPP
a4  coleslaw	N]NPHPPP
a4  combo	ISOPVPPP
a4  compote	PPLPUPPP
a4  con	UONPOPPP
a4  congee	MOQOUPPP
a4  cool	UMOPOPPP
a4  cracked	VMOPNPPP
a4  crackling	TPNPOPPP
a4  crispy	IRPQVPPP
a4  crumb	RNNNTPPP
a4  crumbed	ORLPTPPP
a4  crunch	PLNOWPOP
a4  crushed	OVLPOPPP
a4  cutting	XHPPPPPP
a4  dabba	UKPPPPPP
a4  dal	OTQPMPPP
a4  deli	NSLPTPPP
a4  dessert	RLPPRPPP
a4  devil	KUPPPPPP
a4  didnt	UOOPNPPP
a4  diluted	UPUPGPPP
a4  dip	WGNPUPPP
a4  dipped	NPTPNPPP
a4  dirty	NSPPPPPP
a4  dog	KOPPWPPP
a4  drained	LNYPNPPP
a4  dressed	YLNPMPPP
a4  drink	PMOMXPPP
a4  drop	POOPVOMP
a4  dry	OLZOMOOP
a4  during	VPOPLPPP
a4  each	UNNPOPPP
a4  enrobed	VOOPLPPP
a4  espresso	NTNOQPPP
a4  extra	OOWOMPPP
a4  filled	UNNPPPOP
a4  fillet	MQNPVQMP
a4  first	XLOPMPPP
a4  fishball	NPTPNPPP
a4  fishbowl	WKOPPPPP
a4  flaky	VLOPPPPP
a4  flavored	QOKOWPPP
a4  flaxseed	PUOPLPPP
a4  foam	RLPSPPPP
a4  for	ZMOPKPPP
a4  frappuccino	PKOPWPPP
a4  free	QONPSPPP
a4  frijole	LPUPPPPP
a4  fritter	LPKPYPPP
a4  frm	VONPMPPP
a4  from	hKKOFOOO
a4  fruit	O[MOKPPP
a4  fry	MPPOVPOP
a4  fun	KRNPVOPP
a4  gao	LOSPRPPP
a4  garam	UNOPNPPP
a4  garden	JYOPPPPP
a4  gelato	NLRPUPPP
a4  gin	NOLPWPPP
a4  girl	RLPPSPPP
a4  gnocchi	MNNPWPPP
a4  goji	PPTPLPPP
a4  goma	POSPNPPP
a4  gomen	MVOPNPPP
a4  goreng	NMNPWPPP
a4  got	ULPPOPPP
a4  grande	NOPPMURP
a4  green	OOROWNNO
a4  had	XNNPMPPP
a4  half	ULQPOPPP
a4  halfsugar	MPWPMPPP
a4  halibut	LTPPPPPP
a4  handful	OOOPMTSP
a4  hangover	VPNPMPPP
a4  has	UOOPNPPP
a4  heaped	XPOPLOMP
a4  homemade	VNQPKPPP
a4  i	VNOPNPPP
a4  ice	SKKPWPPP
a4  ichigo	POVPKPPP
a4  inc	UNOPNPPP
a4  incl	UOOPMPPP
a4  included	UPOPLPPP
a4  indian	WMMPPPPP
a4  injera	MWMPOPPP
a4  instead	XPOPKPPP
a4  italian	KTLPVPPP
a4  itsu	MSPPPPPP
a4  jacket	OJNPXPPP
a4  juice	TLJRTPPP
a4  juicy	TMOPPPPP
a4  kaofu	LWOPNPPP
a4  karaage	PTMPOPPP
a4  katsu	OJLP\\PPP
a4  kefir	PSOPNPPP
a4  khichdi	QLOPTPPP
a4  kimchi	QRKPRPPP
a4  km	TPOPNPPP
a4  korean	QVLPNPPP
a4  kulhad	VJPPPPPP
a4  l	MNOPMSWP
a4  lard	LRMQTPPP
a4  large	MTRPIPRS
a4  lasagna	FVMPWPPP
a4  lavender	QLPPSPPP
a4  leaf	STNPQNMO
a4  leftover	WLOPOPPP
a4  less	MOWPLPPP
a4  level	RNVPPMMP
a4  lim	TLPPPPPP
a4  lol	UPOPMPPP
a4  long	NVPPNOPP
a4  lowfat	NPWPLPPP
a4  lowsugar	JOXOPPPP
a4  m	VNMPOPPP
a4  machine	LSPPQPPP
a4  mak	TNOPOPPP
a4  makunouchi	NOVPMPPP
a4  mandarin	OVNPMPPP
a4  margherita	OLQPTPPP
a4  marshmallow	LVQPMPPP
a4  mate	LOPPUPPP
a4  meal	OMOPWOPP
a4  medium	LOXPHQTO
a4  merguez	MSPPPPPP
a4  meringue	IRTPQPPP
a4  mild	LOWPNPPP
a4  milo	MWNPNPPP
a4  minced	LSSPOPPP
a4  minus	WNOPLPPP
a4  mochi	QGSPUPPP
a4  momo	QMUPNPPP
a4  moong	MQZPHPPP
a4  mum	ULPPPPPP
a4  mushroom	MOVPPPPP
a4  napa	PKUPPPPP
a4  nasi	NXOPLPPP
a4  nd	TOOPNPPP
a4  near	WONPMPPP
a4  nest	VKNPQPPP
a4  no	YROOLNNO
a4  noodle	QKPPVPOP
a4  noryangjin	UPMPNPPP
a4  not	[KOPONOO
a4  oatmeal	KRNPWPPP
a4  offal	POUPMPPP
a4  office	VKPPOPPP
a4  omad	SMPPPPPP
a4  oop	UPPPMPPP
a4  order	VONPOMNS
a4  orecchiette	OLPPUPPP
a4  p	ULOPRPPP
a4  pagi	TLPPPPPP
a4  pan	ISOPUPPP
a4  paneer	OKVPPPPP
a4  paste	NOLPWPPP
a4  patty	SKNPTPPP
a4  pea	TPLOSPOP
a4  peel	LPNRTPPP
a4  penguin	PUOPLPPP
a4  pickle	QVKUJPPP
a4  pickled	NTPPNPPP
a4  pie	VJLOUPPP
a4  pillowy	YKOOOOPP
a4  plain	NRTPMPPP
a4  pod	QLOPTPPP
a4  pok	ONLPWPPP
a4  polenta	OUNPNPPP
a4  pool	ULOPOPPP
a4  pouch	NMOPWTLP
a4  pre	YLNPNPPP
a4  protein	PMLPXOPP
a4  puff	LNKP\\PPP
a4  puree	NNNPVPPP
a4  quartersugar	MOXPLPPP
a4  ragu	PMMPVPPP
a4  raisin	OPVPLPPP
a4  rasam	PSTPJPPP
a4  rasher	VKNPQPPP
a4  rassa	ONNPVPPP
a4  ratatouille	MVNPOPPP
a4  raw	MMYPNPPP
a4  reduced	TPPPMPPP
a4  refresher	PNPPSPPP
a4  regular	NPVPLPQO
a4  removed	MPPPSPPP
a4  ring	POPPUONP
a4  rioja	ONNPUPPP
a4  ripe	UMOPQPPP
a4  roll	WIMPUPPP
a4  rolled	YMJPPPPP
a4  romaine	VNPPNPPP
a4  round	LUPPPPPP
a4  rs	ULOPPPPP
a4  rye	SPPPMPPP
a4  saffron	JZNPMPPP
a4  sahur	SMPPPPPP
a4  salad	OLNNZPPP
a4  salami	PTOPNPPP
a4  sandwich	NEJOePOP
a4  satsuma	OWNPMPPP
a4  sauerkraut	NTTPKPPP
a4  sausage	OJROXOPP
a4  sayur	PUNPMPPP
a4  schiacciata	NOPPTPPP
a4  scoop	KLQPPSTP
a4  scooped	QPUPKPPP
a4  seared	KTPPQPPP
a4  seasoning	NLOPXPPP
a4  seaweed	QSLPPPPP
a4  seed	UKNPSPPP
a4  serving	ONPPPUOP
a4  set	SLNPSPPP
a4  shake	NJJP_PPP
a4  shaped	TLOPRPPP
a4  shaved	OWLPNPPP
a4  shell	KPORUPPP
a4  short	XKNPPPPP
a4  shot	QPOPVMNP
a4  side	LPOPRRRP
a4  simmered	XONPLPPP
a4  sixinch	NQOPNNVP
a4  sized	TMPPOPPP
a4  skin	KOMP[PPP
a4  skinless	MOOXNPPP
a4  skinon	OOWPKPPP
a4  skipped	WNOPLPPP
a4  skyr	KUQPOPPP
a4  slice	MMOPTQSO
a4  small	UOOOIRQR
a4  smashed	NVNPNPPP
a4  smoothy	LNNPYPPP
a4  soaked	YMMPMPPP
a4  soda	ORNPQPPP
a4  sotong	PNUPMPPP
a4  spice	WNNPNPPP
a4  spiced	VLOPPPPP
a4  spicy	JRSSPOPP
a4  splash	PPOPNWMP
a4  squash	UJNPTPPP
a4  squeezed	YMMPMPPP
a4  star	ZKNOOPOP
a4  stew	MJPPZPPP
a4  stick	UONPSONO
a4  sticky	TSKPOOPP
a4  stir	UPOPMPPP
a4  stomach	TORPLPPP
a4  straight	SPPPNPPP
a4  strip	NNMO[RLO
a4  style	NNNOWPPP
a4  subway	LVPPPOPP
a4  sugarfree	JQRWMPPP
a4  sushiro	ULPPPPPP
a4  swordfish	MSPPPPPP
a4  t	RNPPPPPP
a4  tahini	OWOPLPPP
a4  tall	LNOPMVTP
a4  tallboy	UMOPOPPP
a4  telur	OXMPLPPP
a4  that	VMOPOOPP
a4  thickened	VOOPMPPP
a4  thin	QORPSMNP
a4  til	TNOPOPPP
a4  tin	NMPPMTUP
a4  today	UOPPMPPP
a4  tokyo	MQOPTPPP
a4  tomato	NOUPOPPP
a4  tonight	TOPPNPPP
a4  too	VNOPMPPP
a4  top	INOP[PPP
a4  topped	XONPLPPP
a4  tow	UKOPQPPP
a4  tree	QLOPTPPP
a4  triple	IXOPPPPP
a4  type	KPPPVPPP
a4  tzatziki	OXOPKPPP
a4  udon	NJSPVPPP
a4  uncooked	MOUPPPPP
a4  under	WOOPLPPP
a4  unsweetened	LLYRMPPP
a4  up	IOOPYPPP
a4  valley	NOOPTPPP
a4  vanilla	LPQOTPPP
a4  vegan	IQSPTPPP
a4  vegetable	NORPQPPP
a4  vegetarian	IXQPNPPP
a4  vermicelli	PIVPQPPP
a4  vitagen	KWPPOPPP
a4  wafer	KZLPPPPP
a4  was	XNOPLPPP
a4  watching	VNOPNPPP
a4  weighed	WNMPNPPP
a4  wheat	KUOPQPPP
a4  while	WOOPLPPP
a4  without	VOMPPOOP
a4  wrap	RHMPZPPP
a4  wrapped	XONPLPPP
a4  wth	UMOPOPPP
a4  y	VPLPOPPP
a4  yerba	LRRPPPPP
a4  youtiao	NVRPJPPP
a4  yuanyang	PMSPPPPP
a4  zero	KSJPYPPP
a4  zi	VMOPOPPP
a4  トール	TPOPNPPP
a4  咕噜肉	POTPNPPP
a4  夜	TLPPPPPP
a4  빼고	UOOPNPPP
a4  아보카도	NPSPOPPP
a4 # #02	YPPPSILP
a4 \$ #02	]OPPOJKP
a4 \$ #03	YNPPPKOP
a4 \$ #04	_MOPMOKO
a4 \$ #05	YOOOOPNN
a4 ( #02	SPOPOLUP
a4 ( #03	JLOPOZRP
a4 ( #exactg	OPOPOMUR
a4 ( dry	NO[PJPPP
a4 ( not	VPNPMPPP
a4 ) , raw	OOLPUPPP
a4 ) - #exactg	OPPPPNWM
a4 + #exactg	OOPPPUNO
a4 + a	KPPPPVOP
a4 + bacon	PJSPTPPP
a4 + energy	KNOPVPNT
a4 + extra	VLOPOPPP
a4 , #0/001/2	NNOPOXOO
a4 , #exactoz	OPPPPJYO
a4 , #unitcup	NOOOOS[H
a4 , #unitglass	OPPPPRLT
a4 , #unitslice	NOOPOQYL
a4 , #unitsquare	OPPPPOUN
a4 , #w0shared	OOPPPLOX
a4 , and a	IPPPO\\MP
a4 , and vegetable	OIKP^PPP
a4 , battered	PQMPSPPP
a4 , boiled	MQWPJPPP
a4 , bottled	OQJPVPPP
a4 , broken	MNWPNPPP
a4 , brown	ONMOYOOO
a4 , chinese	VMKPRPPP
a4 , coated	MPNPUPPP
a4 , coconut	OJTPTPPP
a4 , cream	XNKPPPPP
a4 , custard	PSKPRPPP
a4 , fat	OONPUPPP
a4 , filled	JOMP[PPP
a4 , filling	VOOPMPPO
a4 , fried	MN[PLPPP
a4 , from	JPRPVPPP
a4 , fruit	PKOPWPPP
a4 , grilled	MSTPMPPP
a4 , ham	OPTPMPPP
a4 , homemade	PNLPVPPP
a4 , in syrup	ONMPWPPP
a4 , just	WOMPNPPP
a4 , king	TSMPNPPP
a4 , large	NPNPUPMS
a4 , leaf	POWPKPPP
a4 , lean	OPXPJPPP
a4 , lemon	POSPNPPP
a4 , lime	VKQPOPPP
a4 , lowsalt	OOIPXPPP
a4 , lowsugar	PPIPXPPP
a4 , madewith creamy	OOOPTPPP
a4 , madewith italian	PPJPVPPP
a4 , madewith light	OOHP[PPP
a4 , madewith oil	POLPUPPP
a4 , madewith water	OJPPWPPP
a4 , meat	NOJPXPPP
a4 , melted	NPYPIPPP
a4 , moong	PRKPTPPP
a4 , on a	YPOPOIPP
a4 , on wheat	OOJPYPPP
a4 , on white	PLHP]PPP
a4 , papadum	PKUPPPPP
a4 , pasta	MTPPOPPP
a4 , plus a	JPPPPWPP
a4 , raisin	PLVPOPPP
a4 , restaurant	GPLP]PPP
a4 , roasted	QNXPJPPP
a4 , salad	QXLOLPPP
a4 , salt	WKOPPPPP
a4 , shrimp	PMVPOPPP
a4 , side	WRNPPLOO
a4 , skinless	MOMSTPPP
a4 , sliced	VOQPLPPP
a4 , slit	NPTPOPPP
a4 , small	MPOOSOOU
a4 , soaked	JOYPNPPP
a4 , soft	PJVPQPPP
a4 , still	TPOPNPPP
a4 , sugar	PHPPXPPP
a4 , sugarfree	OSGPXPPP
a4 , the #w1	UPPPONOP
a4 , the small	MPOPOOWO
a4 , then #exactg	OOPPOaDN
a4 , then chicken	PUMPNPPP
a4 , then dry	PWKPNPPP
a4 , tiny	WPNPNONP
a4 , to	VPLPOPPP
a4 , toasted	LO\\PIPPP
a4 , torn	OPVPLPPP
a4 , trimmed	MNZPLPPP
a4 , unsweetened	MPOPUPPP
a4 , very	VPLPOPPP
a4 , wafer	NOWPLPPP
a4 , whipped	MNWPOPPP
a4 , white	OKSPSPPP
a4 , with added	KMNP[PPP
a4 , with bean	OLKPZPPP
a4 , with cheese	OJNPYPPP
a4 , with chocolate	PNLPVPPP
a4 , with cream	PLLPXPPP
a4 , with extra	WOKPOPPP
a4 , with fat	OMNOWPPP
a4 , with fruit	PLLPYPPP
a4 , with gravy	PLMPXPPP
a4 , with meat	OMHP\\PPP
a4 , with nondairy	PONPTPPP
a4 , with pork	PSHPUPPP
a4 , with rice	PMJPZPPP
a4 , with salt	ONMPVPPP
a4 , with sauce	OKNPXPPP
a4 , with tomato	PLMPYPPP
a4 , with vegetable	PMMPVPPP
a4 , with whipped	PIOPYPPP
a4 , with yogurt	OKNPXPPP
a4 - #01	RPOPVIQP
a4 - egg	OLXPNPPP
a4 - sweet	MLYPNPPP
a4 . . #exactg	OPPPPNUN
a4 . fried	PLVPPPOP
a4 : #unitcup	OPOPOVMP
a4 ; #exactg	PPPPPXJP
a4 ; chicken	PXKPMPPP
a4 = energy	OPOPOPOT
a4 @ #03	ZOPPNPIP
a4 _ に	TMOPPPPP
a4 _ 味	NONPUPPP
a4 _ 奶	LPOSRPPP
a4 _ 干	MNUPPPPP
a4 _ 要	TPONPPPP
a4 _ 走葱	MOOWNPPP
a4 _ 里	TOOPNPPP
a4 and #02	TNOONWLO
a4 and #exactg	OPPPPVMO
a4 and #w0half	RONONXMN
a4 and #w1	KQOOOUSO
a4 and #w2a	OPPPOVMP
a4 and arugula	PLSPRPPP
a4 and avocado	OLRPUPPP
a4 and cabbage	PPMPSPPP
a4 and chive	NLSOUOOO
a4 and diced	MOZOKPPP
a4 and diet	OLOOXOOO
a4 and extra	WMLPQPPP
a4 and fried	RYIPMPPP
a4 and fruit	OKRPTPPP
a4 and fry	OXOOKPPP
a4 and ginger	OIUPTPPP
a4 and ham	PJPPWPPP
a4 and hot	JXSPKPPP
a4 and iced	PUOPLPPP
a4 and latte	PWLPMPPP
a4 and milk	OTUPIPPP
a4 and ms	OOOPUOPP
a4 and onion	OIMP[PPP
a4 and parmesan	POUPMPPP
a4 and pickle	PITPTPPP
a4 and rice	QXNOKPPP
a4 and roasted	OKNPXPPP
a4 and salad	ONYPJPPP
a4 and sambal	PLTPPPPP
a4 and soda	OOTPNPPP
a4 and some	WNNPNPPP
a4 and soy	PUPPLPPP
a4 and tartare	NUOPOPPP
a4 and water	SKUPNPPP
a4 and white	NJVPTPPP
a4 and 事给	VLOPOPPP
a4 in asize	VPPPPLPP
a4 in batter	MLZPNPPP
a4 in beer	LL[PNPPP
a4 in blanket	MONPWPPP
a4 in broth	NH\\PNPPP
a4 in chili	OKWPPPPP
a4 in cocoa	MNUPPPPP
a4 in gravy	KMYPNPPP
a4 in hot	QWJPOPPP
a4 in newton	VNNPOPPP
a4 in shell	MPVPNPPP
a4 in springwater	OONPUPPP
a4 in sugar	LNXOOPPP
a4 in syrup	NK\\PLPPP
a4 in tomato	OI]ONOOO
a4 madewith butter	PLXPMPPP
a4 madewith buttermilk	PMTPOPPP
a4 madewith cream	PNVPMPPP
a4 madewith mayonnaise	POTPMPPP
a4 madewith rice	POSPMPPP
a4 of #02	LVPPPNQP
a4 of #exactg	MPPPPWLP
a4 of a	\\PPPPEPP
a4 of aunitfootlong	OTPPPMPP
a4 of baked	JYOPPOPP
a4 of bar	PVPPOLPP
a4 of boiled	IXOPPPPP
a4 of braised	LVOPPPPP
a4 of bright	XJOPPPPP
a4 of charred	WIPPPPPP
a4 of chewy	VJPPPPPP
a4 of chip	OTMPPPPP
a4 of chocolate	PSNPPPPP
a4 of cinnamon	WIPPPPPP
a4 of cold	\\GNPOPPP
a4 of cooked	HYPPOPPP
a4 of creamy	WLOPOPPP
a4 of crispy	YJNPOPPP
a4 of crunchy	^HNOOOOO
a4 of custard	WIPPPPPP
a4 of dry	KWOPOPPP
a4 of eggplant	NOUPNPPP
a4 of espresso	PGYPPPPP
a4 of fluffy	TMOPPPPP
a4 of french	LUOPPPPP
a4 of gravy	NUOOOPPP
a4 of grilled	LVOPOPPP
a4 of her	ULPPPPPP
a4 of his	ULPPPPPP
a4 of homemade	GZPPPPPP
a4 of luscious	ULPPPPPP
a4 of mixed	NTNPPPPP
a4 of my	VJPPPPPP
a4 of nutty	TMPPPPPP
a4 of olive	OXKPOPPP
a4 of parmesan	MWNOPPPP
a4 of pepper	YJNPPPPP
a4 of pickled	NVLPPPPP
a4 of pizza	MWLPPPPP
a4 of plain	LZMPOPPP
a4 of potato	KVOPOPPP
a4 of raw	OTOPOPPP
a4 of regular	PUOPPMPP
a4 of rice	LYNRLPPP
a4 of rich	VKPPPPPP
a4 of roasted	JYOPOPPP
a4 of ruby	YLNPMPPP
a4 of silky	WLOPPPPP
a4 of smoky	WKOPPPPP
a4 of sticky	XGSPOPPP
a4 of tangy	TMOPPPPP
a4 of the #02	YOOPOOLP
a4 of tomato	XKNPPPPP
a4 of unsweetened	IZNPOPPP
a4 of warm	SMPPPPPP
a4 on #w1	MOPPOWOP
a4 on a	UPOPVHOO
a4 on bread	SPNPOPPP
a4 on multigrain	NMVPOPPP
a4 on the #01	TPPPPMPP
a4 on the #05	UOOPOPOO
a4 on the cake	WNNPMPPP
a4 on the side	WPOPONNP
a4 on toast	MTJOXPOO
a4 on toasted	OMXPMPPP
a4 on top	YOMPNPPP
a4 on turkish	JOTPSPPP
a4 or boiled	OPMPTPPP
a4 or dark	UNOPMPPP
a4 or pork	POKPWPPP
a4 plus a	JPPPPXOP
a4 so spicy	UOOPMPPP
a4 so vanilla	TNOPOPPP
a4 the #02	UPPPPOLP
a4 the #03	VPPPPKOP
a4 the #w1	UOOOOOPP
a4 the big	TPPPPNOP
a4 the broth	LONWPPPP
a4 the cheese	LNNXOPPP
a4 the cherry	XJNPPPPP
a4 the coffee	WMNNPPPP
a4 the crust	IPOYPPPP
a4 the gravy	MPOTPPPP
a4 the peanut	WLOOPPPP
a4 the pita	LMNYPPPP
a4 the skin	LPPUOPPP
a4 the small	MPPPOOVP
a4 the steak	VKPPPPPP
a4 the vegetable	WOLPNPPP
a4 with #01	OOOPOUOP
a4 with #02	SONOOTNO
a4 with #03	NOOPOWNP
a4 with #exactg	NOOPOZLN
a4 with #exactml	PPPPPSNP
a4 with #w2a	OOOPOTOP
a4 with 2%	OXNPLPPP
a4 with a	QOOOMXNO
a4 with andouille	OKWPPPPP
a4 with appa	UMOPPPPP
a4 with apple	VMOPNPPP
a4 with aunitbag	NPPPPSPP
a4 with aunitcup	KPOPPWPP
a4 with aunitslice	LPPPPUPP
a4 with baguette	PWNPLPPP
a4 with bamboo	PUKPPPPP
a4 with basil	RFQPXPPP
a4 with bry	YJNPOPPP
a4 with butter	NXPPKPPP
a4 with caper	PKUPPPPP
a4 with chana	ONUPOPPP
a4 with chicken	OLYONOPO
a4 with clementine	VLOPPPPP
a4 with consomme	NZJPOPPP
a4 with cooky	OXLPMPPP
a4 with cracker	PVKPPPPP
a4 with currant	ONVPOPPP
a4 with curtido	MXMPOPPP
a4 with custard	OJYPOPPP
a4 with diet	PLUPPPPP
a4 with dried	OLVPPPPP
a4 with duck	OLWPNPPP
a4 with extra	ZOHOQOPP
a4 with flatbread	OXIPPPPP
a4 with fry	OYJOOPPP
a4 with garlic	NMZOMPOO
a4 with ghee	OYKPNPPP
a4 with grass	PVLPNPPP
a4 with grated	OLWPOPPP
a4 with green	OVNPOOPP
a4 with grilled	PIYPOPPP
a4 with honey	OZIPNPPP
a4 with honeycomb	PULPOPPP
a4 with hot	NIWOTOPP
a4 with icecream	NUQPMPPP
a4 with icing	OMWPMPPP
a4 with item	LOMPOZOP
a4 with kraut	NMUPPPPP
a4 with leftover	SNOPPPPP
a4 with lemon	NUNPOPPP
a4 with lemonade	OKYPLPPP
a4 with lox	OXMPMPPP
a4 with lunch	WOLPOPPP
a4 with meat	OOOPUPPP
a4 with nonfat	OVQPKPPP
a4 with noodle	QNVPLPPP
a4 with pear	PLUPPPPP
a4 with peel	NOUPNPPP
a4 with pickle	SKSPOPPP
a4 with pork	OSSPLPPP
a4 with raisin	PKPPUPPP
a4 with ranch	PXJPOPPP
a4 with salted	OMVPNPPP
a4 with sambal	OWJPPPPP
a4 with sausage	OE^POPPP
a4 with semiskimmed	OVNPNPPP
a4 with shaved	OMUPOPPP
a4 with shrimp	OOPPSPPP
a4 with small	LPLPO[NO
a4 with smoked	PI[PNPPP
a4 with soda	PJXPNPPP
a4 with soft	OLWPOPPP
a4 with sour	O^KPJOPP
a4 with spicy	NXMPNPPP
a4 with sweet	NZPOKOOO
a4 with tamarind	PULPPPPP
a4 with tarte	ONTPOPPP
a4 with tea	OUMPOPPP
a4 with the girl	VNMPPPPP
a4 with the lot	KOUPRPPP
a4 with udon	OXJPPPPP
a4 with vinaigrette	OWMPMPPP
a4 with water	OOYPJPPP
a4 with youtiao	PNSPOPPP
a4 ¥ #05	XONPNPMP
a4 ¶ #02	ZNOONMNO
a5 #0.002 	VNPPOOOP
a5 #0.003 	WNOPOOOP
a5 #01 	QJMNO\\QO
a5 #01 )	YMPPPJOP
a5 #01 ,	QPOONLXO
a5 #01 :	WOPPPNMP
a5 #01 _	NPWPNNPO
a5 #01 of	NUPPPNOP
a5 #01 with	POPPNLWP
a5 #01size 	MMOONYQO
a5 #02 	RLNMN\\ON
a5 #02 (	NPPPONWP
a5 #02 )	YOOPOMMP
a5 #02 ,	ZNOONKSO
a5 #02 -	[OOPNMLO
a5 #02 .	TOOPORNP
a5 #02 in -	NPPPXOLP
a5 #02 of	POOOOQSO
a5 #02 with	MOOOONYO
a5 #02size 	MMOPNXRO
a5 #02size ^	OOOPPOTP
a5 #03 	SPNNOYLM
a5 #03 ,	SNOONLXO
a5 #03 :	^MOONLNO
a5 #03 with	OOPPONWP
a5 #04 -	OOMOYONO
a5 #04 .	KOPPPWPP
a5 #04 :	[LOPOMOP
a5 #05 ,	WOPPOOPL
a5 #05 _	JSOPPOPU
a5 #exactg 	QNNOPYMO
a5 #exactg ) ,	MPPPPLXO
a5 #exactg +	OPPPOKZO
a5 #exactg ,	NPPPNKUT
a5 #exactg , then	MPOOKIbN
a5 #exactg ;	NPPPNLZN
a5 #exactg ^	NOOOQKRV
a5 #exactg and	NPPPNLZN
a5 #exactg of	LOOOO_JO
a5 #exactg ¶	OPPPNKYO
a5 #exactkg ,	XPPPPHQP
a5 #exactmg 	VPPPPNNO
a5 #exactml 	NOOPOYMO
a5 #exactml ^	MOOPNNWS
a5 #exactoz 	NOOPOWOO
a5 #exactoz ^	OOOPONWN
a5 #unitbite of	KNPPPZNP
a5 #unitblock 	VOOPPJTO
a5 #unitblock of	OOOPPUOP
a5 #unitbottle ^	OPPPPNUN
a5 #unitclove 	PZPPPFPP
a5 #unitcup of	IMOOObLO
a5 #unitcup ¶	OPPPPNTO
a5 #unitglass 	MOOPOYMO
a5 #unititem 	NOPPOI\\P
a5 #unititem ^	KOOPOO\\L
a5 #unititem _	TOPPOSKP
a5 #unitpiece of	MMPPP\\LO
a5 #unitplate 	MNPPPNXP
a5 #unitpot 	RUPPOIQP
a5 #unitscoop 	ONOPPZKO
a5 #unitserving ^	NPPPOO[J
a5 #unitserving _	OOPPOYIP
a5 #unitshot 	PTUPPMKP
a5 #unitside ^	OPOPPYMM
a5 #unitslice of	OMOOO]LO
a5 #unitsquare ^	PPPPPPUM
a5 #unittablespoon ^	OPPPPLYM
a5 #unitteaspoon ^	OPPPPMXN
a5 #w0a 	RMNOOYMN
a5 #w0half 	SMPNPWML
a5 #w0half ,	OONOOMYN
a5 #w0half _	OUTPOKRN
a5 #w0half with	NOOPSMWM
a5 #w0shared 	LOOPOYMQ
a5 #w0shared ,	PPPPONKY
a5 #w0shared ^	OPPPOPMV
a5 #w0shared with	OOPPONMY
a5 #w0sizehalf 	JJOOM]VO
a5 #w0split with	PPOPOPMV
a5 #w0three 	SSOPPMOO
a5 #w1 	OKMNQ[QN
a5 #w1 and	UPPPNOQP
a5 #w1 in the	VPPPPPLP
a5 #w1 with	SROONLSO
a5 #w1size 	MNNOOWQO
a5 #w2 	NQNNPYMO
a5 #w2 ,	VOOOPLQP
a5 #w2 with	ONOONNYO
a5 #w2a 	NMOPNWRO
a5 #w2few 	ONPPNVOP
a5 #w3 	RLMNP\\MN
a5 #w3 _	NSOONKYO
a5 #w3 and	MLPOSVOP
a5 196 	PJPVPPPP
a5 30% 	RMSPNPPP
a5 5 	VKOPPPPP
a5 a 	TMNNNXPN
a5 a so	SPPPPMPP
a5 a with	NOPPRLVP
a5 about 	VONPMPPP
a5 abt 	UKPPPPPP
a5 added 	LNMSWPPP
a5 added ^	VOOPMPPP
a5 aexactoz of	NOPOPVOO
a5 after 	PTOPMPPP
a5 aged 	MSOPQPPP
a5 agedashi 	PTLPPPPP
a5 air 	LYQPLPOP
a5 aka 	YONOLPPP
a5 all the	NOWPMPPP
a5 almond ,	OUOPNPPP
a5 amul 	KWOPOPPP
a5 andhra 	MOVPOPPP
a5 apple of	WLMPPPPP
a5 around 	WNOPMPPP
a5 arugula 	PULPOPPP
a5 as 	WPNPMPPP
a5 at 	TORPLPPP
a5 at the	VONPMPPP
a5 ate 	XOMPLPPP
a5 aunitbit 	XPPPPKNP
a5 aunitbowl 	TPPPPNOP
a5 aunitbowl of	DOPPPaOO
a5 aunitcup of	KNOOO_MO
a5 aunitfootlong 	OTPPPMPP
a5 aunithandful of	JOOPO^LO
a5 aunitladle of	OPPPPTNP
a5 aunitmug of	IOPPPYPP
a5 aunitpacket of	HOPPP[OP
a5 aunitscoop of	NPOPOVOP
a5 aunitshot of	KPPPPVPP
a5 aunitside of	UPPPPLPP
a5 aunitslice of	NOOOOYNO
a5 aunitspoon ^	WOPPPKOP
a5 aunitspoon of	NOOPOUOP
a5 aunitsquare of	KPPPPVPP
a5 aunittablespoon of	IOOOO\\OO
a5 aunitteaspoon of	LPPPPVOP
a5 aussy 	VOLPOPPP
a5 autumn 	JSUPOPPP
a5 avocado 	RMMPVPPP
a5 avocado and	OVQOLOPO
a5 bacon and	LVOOPPPP
a5 bag of	JMOPO\\OP
a5 bagged 	NUOPOPPP
a5 bake 	RMOOTPPP
a5 baked ,	ONXPLPPP
a5 baked in	[NJPMPPP
a5 bakery ^	ROLPSPPP
a5 ball 	MMOPTTOP
a5 banana ^	QUOPLPPP
a5 bar ^	QPOPTPLP
a5 barley 	OPWPKPPP
a5 base ^	KPOPVPPP
a5 base of	VPMPNPPP
a5 basil and	TLRPOPPP
a5 battered ,	PPMPSPPP
a5 battered ^	KP[PKPPP
a5 bc 	UOOPMPPP
a5 bed ^	WOOPOONP
a5 beef 	KRXPLPPP
a5 beef , with	PPKPVPPP
a5 beef ;	PMXPLPPP
a5 been 	KOSPSPPP
a5 before 	VONPMPPP
a5 begedil ^	PTNPNPPP
a5 benedict 	VLOPOPPP
a5 beside 	WOOPKPPP
a5 between 	XOOPKPPP
a5 bhaat 	O[OPGPPP
a5 bhaji 	PLMPXPPP
a5 biscoff 	NSPPOPPP
a5 biscuit ,	WMLPQPPP
a5 biscuit ^	TNLOSPPP
a5 bit 	WOPPNNNP
a5 bit ,	NPOPUOPO
a5 bit of	TNNOOSOO
a5 blanched ^	NPVPLPPP
a5 blanket 	TLPPQPPP
a5 blended 	[NNPIPPP
a5 blob of	SNPPPPPP
a5 blueberry 	RPQPNPPP
a5 boba 	SMLRSPPP
a5 boba ^	MMSTOPPP
a5 boiled _	MWMPOPPP
a5 boiled with	VPKPPPPP
a5 bone in	IQVPPPPP
a5 boston 	PNSPNPPP
a5 bowl of	JKOOP_NO
a5 bowl with	SNOOXLNO
a5 braised 	OYOOKPPP
a5 breaded 	LSUPMPPP
a5 brewed 	UOMPOPPP
a5 brewed ,	MPNPUPPP
a5 brewed with	YOMPLPPP
a5 brine ^	NPMPWPPP
a5 broccoli and	OXKPNPPP
a5 broth 	NOLRUPPP
a5 buckwheat 	MNXPNPPP
a5 buffet 	IUPPRPPP
a5 bulgogi ^	PNXPKPPP
a5 bun ^	OHUPUPPP
a5 bun in the	ULPPPPPP
a5 butter 	PMQPSPPP
a5 buttered ^	MYLPNPPP
a5 buttermilk ^	NUQPMPPP
a5 buttery 	SMPPPPPP
a5 by the	aKNPFPPP
a5 calcium 	NOLPXPPP
a5 campari 	PTQPKPPP
a5 can of	MLPPPYOP
a5 canned 	MURPNOPP
a5 caper and	PKUPPPPP
a5 carrot 	PSRPLPPP
a5 cashew ^	NTLPSPPP
a5 casserole 	MLSOTPPP
a5 chaa ^	PULPOPPP
a5 cheese in	PPKPUPPP
a5 chestnut 	KURPOPPP
a5 chia and	PWNPKPPP
a5 chicken , and	PNNPTPPP
a5 chicken _	NPKPVPPP
a5 chicken or	VJPPPPPP
a5 chikuwa 	PUMPNPPP
a5 chip and	SXGOPOPO
a5 chocolate in the	PLUPPPPP
a5 chojang ^	KNWPPPPP
a5 cinnamon ^	PXKPNPPP
a5 cleaned ^	NPVPMPPP
a5 clotted 	OWOPMOPP
a5 coated 	NNLPXPPP
a5 coated ,	LPPPTPPP
a5 coated ^	LPNPVPPP
a5 coated in	]OKPKPPP
a5 coating 	NPMPUPPP
a5 cocoa 	TKTPNPPP
a5 coffee 	XIQOPPPP
a5 coffee with	NPTPNPPP
a5 cola ^	OMWPNPPP
a5 come with	SPOPNPPP
a5 comfort 	VONPNPPP
a5 con 	UONPOPPP
a5 cooked , with	NOKPXPPP
a5 cooked in	\`NGPLPPP
a5 cooked with	UOMPOPPP
a5 cooky ,	JVOPQPPP
a5 cool 	WNMPNPPP
a5 corn ,	NLSPSPPP
a5 corn and	PMZPJPPP
a5 corn on the	N[HPPPPP
a5 covered 	JPOPWPPP
a5 covered in	WOOPKPPP
a5 cracked 	UMPPNPPP
a5 cracker ,	PLVPNPPP
a5 cracker and	OQLPTPPP
a5 cream and	MSPRNPPP
a5 cream of the	VOMPNPPP
a5 cream on	KUPPPPPP
a5 cream or	PKLPYPPP
a5 creamed 	NUMPOPPP
a5 creaming 	NNVPOPPP
a5 crisp 	^KNONNOO
a5 crispy 	PLRPSPPP
a5 croissant 	OVIPRPPP
a5 crumbed 	NRLPTPPP
a5 crumbled ^	NPVPMPPP
a5 crumbly 	TNOPOPPP
a5 cubed ^	OPUPLPPP
a5 cucumber _	OKVPPPPP
a5 cup 	LPMPZTLN
a5 cup of	QMPPPTOP
a5 cupcake and	TLPPPPPP
a5 cut 	DS[PPPPP
a5 dabba 	RNPPPPPP
a5 dal ^	MSPPPPPP
a5 darjeeling ^	LUOPOPPP
a5 day 	JOUPRPPP
a5 deep 	VJOPRPPP
a5 demi 	OIWPQPPP
a5 didnt 	ZMNOMPPP
a5 dipped in	]OKPKPPP
a5 dirty 	MUOPPOPP
a5 drained ^	NOQPSPPP
a5 drink , with	JPOPYPPP
a5 drop 	OOPPVONP
a5 drumstick and	PMNPVPPP
a5 dry 	JRSOSOOO
a5 egg and	OUVOIPPP
a5 egg in	VNONPPPP
a5 egg on	VLMPRPPP
a5 enrobed in	VOOPLPPP
a5 extra 	WONOOOOO
a5 extra ^	VOMPOPPP
a5 farmer 	LQSPPPPP
a5 fastfood ,	PPKPUPPP
a5 fat ^	LONRUPPP
a5 filled 	JPPPWPPP
a5 filled ,	HPOPYPPP
a5 filled with	\\NLOLPOP
a5 filling 	VOOPMPPO
a5 filo 	LOUPPPPP
a5 fish 	MSLOVPPP
a5 fishball 	NUPPMPPP
a5 fishbowl the	MSPPPPPP
a5 fishcake and	PJWPOPPP
a5 flake ^	PKUPQPPP
a5 flake and	PQKPTPPP
a5 flaked 	PVMPNPPP
a5 flaky 	RJUPOPPP
a5 flatbread 	PMNPUPPP
a5 flavored 	NRLPVPPP
a5 flavored ,	NPOPTPPP
a5 flavored ^	WPMPMPPP
a5 flaxseed 	PVOPKPPP
a5 fluffy 	VKOPPPPP
a5 foam 	UKPPPPPP
a5 food 	NLPPVPPP
a5 for 	XONPLPPP
a5 frappuccino 	OLNPVPPP
a5 free 	SMOPRPPP
a5 freekeh 	OVNPNPPP
a5 fresh , with	OOMPVPPP
a5 fresh ^	NPKPWPPP
a5 fried ^	WOOOLPPP
a5 fried _	NOMPUPPP
a5 fried in	UOOPNPPP
a5 frm 	UOOPNPPP
a5 from the	\`NNPFPOP
a5 frothy 	VKPPPPPP
a5 froze the	TNPPPPPP
a5 frozen , with	LPSPQPPP
a5 fry ^	LOPTRPPP
a5 fry and	PUKPPPPP
a5 full of	WMPPMPPP
a5 gao 	NPVPLPPP
a5 garam 	UNPPNPPP
a5 gate 	XLOPOPPP
a5 gelato ^	NKRPUPPP
a5 giant 	PWNPOMOO
a5 gim ^	PUNPMPPP
a5 glass of	KSOOOXNO
a5 glazed with	YOJPNPPP
a5 glenfiddich 	KUPPPPPP
a5 gnocchi ,	PPUPKPPP
a5 gnocchi ^	PKOPWPPP
a5 goma 	PTNPMPPP
a5 gomen ^	MVOPNPPP
a5 gooey 	TLPPPPPP
a5 goreng 	NNNPVPPP
a5 got 	UNOPOPPP
a5 grande 	NOPPOUOP
a5 grande ^	OPNPMOXO
a5 gravy 	SMLPUPPP
a5 gravy and	TNMPRPPP
a5 green and	PTKPRPPP
a5 grilled 	MVSOMOPP
a5 grilled with	XOIPOPPP
a5 gruyere and	PLXPLPPP
a5 gula 	ONTPOPPP
a5 had 	YNNPLOPP
a5 half 	ULRPMPPP
a5 halved ^	OPSPNPPP
a5 handful 	POPPNUNP
a5 hangover 	VPNPMPPP
a5 has 	WONPNPPP
a5 heaped with	VPOPNONP
a5 hearty 	UKPPPPPP
a5 her 	ULPPPPPP
a5 his 	XKOPOOPP
a5 holy 	NNTPPPPP
a5 home 	LXOPNPPP
a5 homemade ^	JOPPXPPP
a5 homemade _	WIPPPPPP
a5 honey ^	PUNONPPP
a5 hotdog 	RMPPRPPP
a5 hummus ^	OVOPMPPP
a5 i 	WNOOOOPP
a5 iced ,	MOWPNPPP
a5 iced _	NWLPOPPP
a5 iced with	UNPNOPPP
a5 icing 	LUSPNPPP
a5 icing on the	WKOPPPPP
a5 icy 	UOLPPPPP
a5 im 	VNPONPPP
a5 incl 	TPPPMPPP
a5 innocent 	IXSPNOOP
a5 inside ^	WOOPLPPP
a5 its 	WNOPNPPP
a5 itsu 	MSPPPPPP
a5 jaggery ^	PKVPPPPP
a5 jam ,	OXOPJPPP
a5 jam on the	WIPPPPPP
a5 jerseymike 	YGPPPPPP
a5 jo 	YJOPOPPP
a5 jr ^	NOOPTPPP
a5 juice 	UOLPQPPP
a5 juicy 	WLNPPPPP
a5 kale and	PHZPOPPP
a5 kesar 	POVPKPPP
a5 kettle 	NXNPMPPP
a5 kimchi 	PTQPKPPP
a5 kimchi ^	PTIPTPPP
a5 kind 	LUPPPPPP
a5 kind ,	YPOPHPPP
a5 km 	TPOPNPPP
a5 kokum 	NUOPOPPP
a5 kopi 	QUMPNPPP
a5 korean 	PXLPMPPP
a5 l :	WOPPPLNP
a5 lamb 	MPVPOPPP
a5 lamb ^	TPLPPPPP
a5 large 	LSNPOOSR
a5 large ^	OOSPLOQT
a5 last 	UMPPOPPP
a5 lavender 	QLPPSPPP
a5 layer 	INNP[PPP
a5 layer of	XNMPMPPP
a5 layered with	ZNMPLPOP
a5 leaf 	SPTPNMOO
a5 leaf ^	MUOPSPMO
a5 leek 	QINPXPPP
a5 leftover 	[KKPOPPP
a5 less 	KOYPMPPP
a5 level 	SNVPPMMP
a5 light or	OPFP\\PPP
a5 lime 	PQLPSPPP
a5 lol ^	UPOPMPPP
a5 londi ^	NUPPNPPP
a5 long 	KRSPROPP
a5 lot of	[MJPNPPP
a5 lowfat 	JSVPNPPP
a5 lowsalt 	LTPPPPPP
a5 lowsalt ,	OPKPVPPP
a5 lox 	NWMPNPPP
a5 lunch ^	WPNPLPPP
a5 lunch _	\\EPPOPPP
a5 luscious 	ULPPPPPP
a5 m ^	WONPLPPP
a5 machine 	LTPPPPPP
a5 made 	RLUPOOPP
a5 made with	YOLPLPPP
a5 makunouchi 	NOVPMPPP
a5 mandarin 	OUOPNPPP
a5 mandarin ^	PSOPOPPP
a5 marinara 	PUOPLPPP
a5 marinated in	XOKPOPPP
a5 marksandspencer 	H]PPPMPP
a5 marmalade ^	MWPPMPPP
a5 masala ^	OMVPNPPP
a5 matcha ,	RJXPMPPP
a5 matcha ^	SNSPLPPP
a5 meal 	UMOPROPP
a5 meal with	KPOPVPPP
a5 meat ,	OOLPWPPP
a5 meat ^	VNMPOPPP
a5 medium 	LPTPNTPO
a5 medium ^	NPNPLPZO
a5 medium with	PPYPMOKP
a5 mei 	UONPNPPP
a5 mexican 	NULPRPPP
a5 microwave 	KTOPTPPP
a5 milk ,	OSLPSPPP
a5 mince ^	VOOLPPPP
a5 mini 	MTNPPOSO
a5 mint 	SNQPOPPP
a5 mint and	PKNPWPPP
a5 minus the	YNMPMPPP
a5 mixed ^	UPLPOPPP
a5 momo 	OPUPLPPP
a5 momo and	ULOPPPPP
a5 mostly 	VPOPLPPP
a5 mr 	TMPPPPPP
a5 mrs 	ULOPPPPP
a5 muffin 	VLLPSPPP
a5 mug 	KXPPRKPP
a5 mug of	NMPPPUPP
a5 multigrain and	PPVPKPPP
a5 mum 	UMPPOOPP
a5 mustard and	ONVPMPPP
a5 my 	XLNOQOOO
a5 nacho ,	VJPPPPPP
a5 nana 	LSUPMPPP
a5 nd 	TOOPNPPP
a5 near 	UONPMPPP
a5 nest 	VKNPQPPP
a5 no _	XOOPJPPP
a5 nondairy 	NRKPVPPP
a5 nonfat 	PSTOLOOP
a5 noodle with	KMQUSPPP
a5 nougat and	OOVPLPPP
a5 nutty 	TLPPPPPP
a5 off the	\\KOPJPPP
a5 offal 	POUPMPPP
a5 office 	WLOPOPPP
a5 oh and	VONPMPPP
a5 oil ^	PMLRWPPP
a5 oil and	PNVPLPPP
a5 omad 	SMPPPPPP
a5 omelette 	OKSPTPPP
a5 oop ^	TPPPMPPP
a5 orange ,	OQVPJPPP
a5 order 	VONPONOO
a5 original with	IPRPVPPP
a5 other 	MPOPUPPP
a5 over 	VPYPCPOP
a5 oyster 	NVSPJPPP
a5 pack ,	WONPPPLP
a5 pack of	NNPPNRTP
a5 packed with	SPOPNPPP
a5 packet 	QMOPTRMP
a5 pagi 	TLPPPPPP
a5 palak 	NVOPNPPP
a5 pan 	JTQPQPPP
a5 pancake ,	IVPPQPPP
a5 pandan 	NPTPMPPP
a5 panini ^	QKMPXPPP
a5 panko ^	OOSPOPPP
a5 papad 	PWOPJPPP
a5 parmesan ^	NWNONPPP
a5 part 	LSPPRPPP
a5 passionfruit ^	OMWPMPPP
a5 passionfruit and	PRKPTPPP
a5 pasta ^	OLPPUPPP
a5 paste 	ONMPVPPP
a5 patty ,	PPLPUPPP
a5 payday 	SNOPPPPP
a5 pea in	VLOOPPPP
a5 pear ^	NTNPQPPP
a5 pear and	MPQPRPPP
a5 peel ,	LPTPQPPP
a5 peeled ^	OOUPNPPP
a5 peeled and	MOYPKPPP
a5 pepper 	VOIPTPPP
a5 pepper ^	PTOPNPPP
a5 pepper and	OJZPNPPP
a5 pepperoni ^	OIXPPPPP
a5 phish 	PPUPLPPP
a5 pickle and	PSPPNPPP
a5 pickled 	LRSPPPPP
a5 pie 	PQMPSPPP
a5 piece 	XOOPLONP
a5 pillowy 	ULPPPPPP
a5 plain 	IUTPOPPP
a5 plain ,	RNRPOPPP
a5 plain ^	WMOPMPPP
a5 plant 	OOMOXOOO
a5 plate with	NPOPYOKP
a5 pod ^	JPUPRPPP
a5 pod of	XIPPOPPP
a5 pok 	POLPVPPP
a5 polenta ^	PSNPPPPP
a5 pork ,	PONPSPPP
a5 portion 	JPPPPPVP
a5 pot of	MLNPQZOP
a5 pouring 	LUPPPPPP
a5 powder 	NMKPZPPP
a5 powder and	NONPVPPP
a5 pret 	H]OPOMPO
a5 protein 	SQKOTOOO
a5 pudding 	XLKPPPPP
a5 quail 	OMWPMPPP
a5 quartered ^	OPVPLPPP
a5 quartersugar 	OOVPLPPP
a5 quartersugar ^	NPTPNPPP
a5 ragu ^	PLOPTPPP
a5 raisin ,	PPIPYPPP
a5 ranch 	MNPPUPPP
a5 rasam 	PVPPJPPP
a5 rasher 	VKNPQPPP
a5 rassa 	ONNPVPPP
a5 ratatouille with	MTPPPPPP
a5 rated 	VKOPPPPP
a5 raw 	MURPNPPP
a5 ready 	LRQPRPPP
a5 real 	UMPPNPPP
a5 really 	ULOPOPPP
a5 reducedfat 	OPJPXPPP
a5 reducedfat ^	OPLPVPPP
a5 reese and	YJNPPPPP
a5 refresher ^	PNPPSPPP
a5 refried 	NWMPOPPP
a5 regular ,	OPVPOPNO
a5 removed ^	MPPPSPPP
a5 restaurant ^	SPMPQPPP
a5 rice _	[LKPNPPP
a5 rice and	PYOOJOOP
a5 rice with	IUPOTOPP
a5 rioja ^	ONNPUPPP
a5 ripe 	WKOPPPPP
a5 risotto 	MROPSPPP
a5 roasted ^	QOVPKPPP
a5 roll 	MQLPVPPP
a5 roll and	PVKPPPPP
a5 roll of	WJOPPPPP
a5 rolled in	UPLPPPPP
a5 romaine 	WLSPKPPP
a5 rooibo 	NUOPNPPP
a5 roti 	QPOQPPPP
a5 roti ^	PWLPNPPP
a5 row 	VPOPNNOO
a5 rye and	PLPPUPPP
a5 saaru 	PUPPKPPP
a5 sabzi ^	OMOPVPPP
a5 sage 	OSMPSPPP
a5 sage ^	OMZPJPPP
a5 salad ,	PWMPMPPP
a5 salad with	MONPVPPP
a5 salami 	PTSPJPPP
a5 salami and	MMVPPPPP
a5 salmon _	KUOPPPPP
a5 salt ^	QNJPWPPP
a5 salt and	RNUPKPPP
a5 sardine on	KVPPPPPP
a5 sauce and	POLPVPPP
a5 sauce on the	VNNPMPPP
a5 sauerkraut ^	OWNPMPPP
a5 sausage ^	OQLRRPPP
a5 sauteed 	SYGPNOPP
a5 scone with	LTPPPPPP
a5 scoop ^	OPPPLPUP
a5 scotch 	LQRPPPPP
a5 sea ^	UOOOOPPP
a5 seafood 	HZPPNPPP
a5 seafood ,	ONMPWPPP
a5 seared 	LTPPPPPP
a5 seaweed 	QSOPMPPP
a5 seed ^	OMQPTPPP
a5 seed of	UKPPPPPP
a5 seedless 	KTSPOPPP
a5 serving of	ONPPPUPP
a5 set 	PMOPUPPP
a5 seveneleven the	VJPPPPPP
a5 shaped 	RLPPSPPP
a5 sharp 	KVQPNPPP
a5 shell ^	JPQSSPPP
a5 shot 	PPOPUMOP
a5 shredded 	MTSPMPPP
a5 shrimp ,	PNSPOPPP
a5 side 	NROPUNOP
a5 silky 	WKOPPPPP
a5 simmered in	UPOPMPPP
a5 single ^	WOPPIPPP
a5 sixinch with	PPOPMOVP
a5 sized 	TMPPOPPP
a5 skin 	LNVPPPPP
a5 skin ^	KPOURPPP
a5 skinless 	PONUOPPP
a5 skinless ^	NONUQPPP
a5 skinless with	LONXOPPP
a5 skip the	YMOOOOOO
a5 skipped the	XNNPNPPP
a5 skyr 	KXOPMPPP
a5 slice 	MOOPTOSP
a5 slice of	QLPPOVOP
a5 small ^	LOPOMNWR
a5 small _	NPPPXPJP
a5 small with	NONPMNZP
a5 smashed 	NWMPNPPP
a5 smoky 	RKUPNPPP
a5 smoothy ^	NMOPUPPP
a5 soda ^	QJUOQPPP
a5 solo 	VJPPPPPP
a5 some 	XNNPNOPP
a5 someone 	WONPLPPP
a5 sotong 	POTPMPPP
a5 soup ^	LPPQSPPP
a5 soup madewith	WNNPNPPP
a5 soy ^	OMVPNPPP
a5 spaghetti ^	ONLPVPPP
a5 spam and	PJWPPPPP
a5 spice 	XNNPOPPP
a5 spiced 	TKRPPPPP
a5 spicy with	LPUPPPPP
a5 splash of	PPPPOTNP
a5 spread ^	ILTPXPPP
a5 spread and	LPPPUPPP
a5 spread with	VOPPLPPP
a5 sprinkle 	N[PPOKOO
a5 square of	NMPPPVPP
a5 steamed 	K_OOIOOO
a5 steaming 	VKPPPPPP
a5 stewed 	OXOPKPPP
a5 stick 	PNLO]NMO
a5 stick with	JPNPZPNP
a5 still 	YNMPMPPP
a5 stir 	UPOPMPPP
a5 stirfry ^	OLNPXPPP
a5 stirfry with	XONPKPPP
a5 stomach 	TORPLPPP
a5 stone ^	JMVUOPOP
a5 store ^	ZLNOOPOO
a5 straight 	UPNPNPPP
a5 strawberry ,	OUMPOPPP
a5 stuffed 	IWLPTPPP
a5 stuffed with	ZOLOLPPP
a5 stuffing ,	PULPOPPP
a5 sub ^	KKXPSPPP
a5 sugarfree 	MPUPNPPP
a5 sugarfree (	OPJPXPPP
a5 sugarfree _	NTKTPPPP
a5 sugarfree with	LPVOOPPP
a5 sushiro 	TLPPPPPP
a5 sweet ,	WNMPOPPP
a5 sweet and	NQYOKOOO
a5 sweetened 	LWNPOPPP
a5 sweetened with	XNJPPPPP
a5 swordfish with	MSPPPPPP
a5 t 	TLNPRPPP
a5 tajin ^	PLTPPPPP
a5 tajin and	OYHPPPPP
a5 tall 	KNOPOZPP
a5 tangy 	TMOPPPPP
a5 tea +	VJPPPPPP
a5 tea and	HUOPTPPP
a5 tea with	LYLPPPPP
a5 teh 	O[JPMPPP
a5 telur 	OXNPLPPP
a5 thick 	ORSPRLOO
a5 thickened with	VOOPMPPP
a5 thin 	TQPPSKOO
a5 thin ^	NPOPVPNP
a5 to 	WONONPPP
a5 toast .	TMPPPPPP
a5 toast and	MZHPRPPP
a5 toast with	LVLPTPPP
a5 toasted 	HUTPPPPP
a5 toasted ^	WNLPOPPP
a5 toasted with	KOVPOPPP
a5 toasty 	WJOPQPPP
a5 tofu _	MSJPVPPP
a5 tokyo 	MTNPQOPP
a5 tonic ^	OMPPUPPP
a5 topped with	_NIOLOOO
a5 torn ^	OPUPLPPP
a5 tortilla and	PKUPPPPP
a5 total ^	TPOPNPPP
a5 touch the	VPPPOLOP
a5 tow 	UKOPQPPP
a5 traybake ^	PLPPTPPP
a5 tree 	TLPPPPPP
a5 trimmed and	OPUPLPPP
a5 triple 	LRUPOOPP
a5 tube 	TOOPOPPP
a5 tuna 	MSTOOOOO
a5 turkey 	MVRONOOP
a5 type ,	NPPPSPPP
a5 uncooked ^	MNVPOPPP
a5 under 	UOOPNPPP
a5 unsweetened 	MRQSMPPP
a5 usual 	VONPOPPP
a5 vanilla ,	PPKPUPPP
a5 vanilla ^	NRMPTPPP
a5 vanilla with	KPWPOPPP
a5 vegetable 	OUPPMPPP
a5 vegetable ,	OLMPXPPP
a5 vegetable with	PPWPIPPP
a5 velvety 	ULPPPPPP
a5 vitagen ^	LVPPOPPP
a5 waffle ^	PJTPSPPP
a5 walnut 	NLPPWPPP
a5 was 	XNOPLPPP
a5 water ,	NQNOSPPP
a5 wedge 	OVPPNNOP
a5 wedge of	MMPPOXPP
a5 wheat 	LSOPTPPP
a5 which 	VPOPLPPP
a5 while 	WOOPLPPP
a5 whipped 	LTSPPOOO
a5 white ^	NOPPTPPP
a5 wholemeal 	KTWOMOOO
a5 wholemeal ,	NNJO]OOO
a5 wholemeal ^	SNUOLPOO
a5 wide 	KPVPOPPP
a5 wild 	KWPPNPPP
a5 without the	XONOLPPP
a5 wrap ^	TLNPRPPP
a5 wrapped in	UOOPNPPP
a5 wth 	UMOPOPPP
a5 y 	VPLPOPPP
a5 yam 	PMVPNPPP
a5 yellow 	KSVPMPPP
a5 yerba 	LRRPPPPP
a5 yogurt ,	UJNPTPPP
a5 youtiao 	NLWPOPPP
a5 youtiao ^	PYNPIPPP
a5 yuanyang 	PMSPPPPP
a5 zero ^	LOLPYPPP
a5 zi 	VMOPOPPP
a5 に 	TMOPPPPP
a5 トール ^	TPOPNPPP
a5 卷 	ROIPVPPP
a5 小龙虾 	YKPPLPPP
a5 干面 _	OMOPUPPP
a5 斋啡 ^	LUOPOPPP
a5 甜 	NUOOPPPP
a5 要 	TPONPPPP
a5 豉 	MPPPTPPP
a5 走葱 ^	MOOWNPPP
a5 里 	TPOPNPPP
a5 食咗 	VOOPLPPP
a5 饮 	TJPPRPPP
a5 빼고 ^	UOOPNPPP
a5 아보카도 	NPSPOPPP
a6  #0.002 	VNPPOOOP
a6  #00 colon	WNOPNOOP
a6  #01 stop	ZMPPPJQP
a6  #02 comma	YOOOOKPO
a6  #02 stop	ZOOPOPKO
a6  #02 with	NOOORLXO
a6  #03 comma	WNPPOJTO
a6  #03 with	OOPPNMXP
a6  #04 colon	ZLOPQMOP
a6  #04 stop	KNPPPWPP
a6  #exact 	SNOOPUNO
a6  #exact and	MPPPNM[N
a6  #exact colon	LPPPOQVO
a6  #exact comma	QOPPNIWS
a6  #exact line	NOOOMM[N
a6  #exact with	POPPOJWR
a6  #unit 	NRPOOWNN
a6  #unit and	MOOPOOWO
a6  #unit colon	KNPPPVRP
a6  #unit comma	TNOOOLVO
a6  #unit line	OPOPOLYO
a6  #unit with	QNOPTJUO
a6  #w0 and	NONONNWR
a6  #w0 comma	OOOOOMWP
a6  #w0 with	NONOQMTT
a6  #w1 and	UPPPNOQP
a6  #w1 comma	[OOOOLMO
a6  #w1 with	SOOOONTO
a6  #w1size 	MOOPOUQP
a6  #w2 comma	VOOOPLQP
a6  #w2 with	MOOONOZO
a6  #w3 and	MLPOSVOP
a6  a stop	YPPPPIOP
a6  a with	NTPPRHUP
a6  aunit 	RNOOOWON
a6  aunit and	KOPOOM[O
a6  aunit comma	ROOOPLRS
a6  chatter 	PWQNRMNN
a6  chatter and	QPNOROPP
a6  chatter colon	]@OPVOPP
a6  chatter with	_NPOFOOO
a6  chatter(- 	URPPQLMN
a6  chatter-- 	NNTOWNMO
a6  detail 	PXONSMMN
a6  detail comma	XGPQROOO
a6  detail stop	VIOPSPPP
a6  detail with	eKLOFPOP
a6  detail() comma	WIPPQPPP
a6  detail(- 	OWUNPLMN
a6  detail(- and	OVQPLPPP
a6  detail-- 	OMJO\`NNO
a6  energy stop	VPPPPOSI
a6  food() 	WUQMNMMN
a6  food() and	KSUOTNOO
a6  food() colon	QLNPWPPP
a6  food() comma	NPRNXNNN
a6  food() line	JUNQSPPP
a6  food() stop	XONPMOPP
a6  food() with	OPQOVNOO
a6  food(- 	OWTOQLMM
a6  food(- with	LLZPPOPP
a6  food-) 	SSQOPNNN
a6  food-) and	NPMOYOOO
a6  food-) colon	PIJP_POP
a6  food-) comma	QJLN\`NNN
a6  food-) line	OIIOcOOO
a6  food-) stop	SINOZOOO
a6  food-) with	PHRQWOOO
a6  food-- 	PMQN[NMN
a6  food-- with	OIKO\`OOO
a6  food1 colon	LONPYPPP
a6  food1 comma	OMNOYOOO
a6  food1 stop	UMQPOOPP
a6  food1 with	\\MPPJOOP
a6  food2 	VTONOMNN
a6  food2 comma	OSMNXNNO
a6  food2 stop	TKTNOOPP
a6  food3 	RXRNNMNN
a6  food3 and	OOOOVOPP
a6  food3 colon	OMMPWOPP
a6  food3 comma	LPPOWOOO
a6  food3 line	OPGP[PPP
a6  food3 stop	UKSOOOOP
a6  food3 with	JQUOSOOO
a6  measure 	QSNNOWLN
a6  measure and	QNQOVLQN
a6  measure colon	UMNPWLMO
a6  measure comma	UQQORIQN
a6  measure line	OPMPRNTP
a6  measure stop	YOOPSMJP
a6  measure with	TOUOLKRO
a6  measure() 	QNNNPVPN
a6  measure() with	SNOOWLNO
a6  measure-) 	JNOPTWOP
a6  measure-- 	NNMO]ONO
a6  milk() 	KZNOTNNO
a6  seller colon	XIPPPPPP
a6  seller comma	VOOPMPPP
a6  seller with	LRWPMOPP
a6  unknown1 with	\`KOOKMOO
a6  unknown2 	UROOQMNO
a6  unknown2 stop	YKOPOOPP
a6  unknown2 with	eLKOGOOO
a6  unknown3 colon	KTOPSOPP
a6  unknown3 comma	KWQMROOO
a6  unknown3 line	LXOPOOPP
a6 and #02 	QOOONXMO
a6 and #exact 	OPOPOXMO
a6 and #unit 	MNMON\`MN
a6 and #w1 	KNOOOVTO
a6 and #w2 	MLOON]PO
a6 and chatter with	[OIOOPPP
a6 and detail comma	MNNPXPPP
a6 and detail with	WOJPQPPP
a6 and food() 	RLLO[OOO
a6 and food() and	TSPOLOPP
a6 and food() stop	PRTOKPPP
a6 and food() with	ONMOXOPP
a6 and food-) and	PNPPSPPP
a6 and food-) comma	RHMO\\OOO
a6 and food-) with	OQQPQOPP
a6 and food-- 	OQNOXNOO
a6 and food3 	ORLOVOOO
a6 and unknown2 	WSNOJOOO
a6 colon #01 	OPOOWQLO
a6 colon #02 	UONONSNO
a6 colon #02 stop	NPOPOOUP
a6 colon #03 	SNOPOSNP
a6 colon #04 	UNNOUMOO
a6 colon #exact 	SPPPORLQ
a6 colon #exact comma	PPPPPNSO
a6 colon #unit 	NOMOO^KO
a6 colon a 	HPPPPYPP
a6 colon chatter 	VNTOKOOO
a6 colon chatter(- 	PMXOMPOO
a6 colon detail ^	LONPWPPP
a6 colon detail stop	LMQOXPOO
a6 colon detail(- 	NMYPMPPP
a6 colon food() comma	PNZOLOOO
a6 colon food3 comma	OOXPLPPP
a6 colon measure 	VORPMONO
a6 colon unknown3 ^	OJWPPPPP
a6 comma #0/00 	MMNOOWUO
a6 comma #01 	MNNOOWSO
a6 comma #04 	[NNONONO
a6 comma #exact 	QOOOOVMP
a6 comma #exact ^	OPOPOMUR
a6 comma #unit 	SNRONZHN
a6 comma #unit comma	NOOPOJWT
a6 comma #unit with	PPPPPMTP
a6 comma #w0 	QNMOQSLT
a6 comma #w0 and	PPWPOOPK
a6 comma #w0 line	NPOPONXN
a6 comma #w1 with	UPPPONOP
a6 comma #w2 	PNOOOUSO
a6 comma #w3 	TNNOMVNO
a6 comma aunit 	ROOONXLO
a6 comma aunit comma	MPOPOMYO
a6 comma chatter 	VLTNQNNN
a6 comma chatter and	PPVPKPPP
a6 comma chatter with	RNNOUOOO
a6 comma detail 	VUMPKOOO
a6 comma detail comma	NMXOPPOO
a6 comma food() 	ZIWNLOOO
a6 comma food() comma	OZMOLOOO
a6 comma food() with	OKZONPPP
a6 comma food(- 	PRTPNOOO
a6 comma food1 	ZKNOQONO
a6 comma food2 	ZNNONOOO
a6 comma food3 	WNNOQOOO
a6 comma food3 ^	NNPPUPPP
a6 comma food3 and	LRQPSPPP
a6 comma measure 	VMNNMSQQ
a6 comma measure comma	KOXOOORO
a6 comma measure with	NPRPMMWO
a6 comma seller(- 	OXNOMOOO
a6 comma unknown2 	WNROMOOO
a6 comma unknown2 with	[NJPOPPP
a6 comma unknown3 	\`GNONOOO
a6 comma unknown3 comma	K]NOMOOO
a6 line #02 	POOONYMO
a6 line #02 stop	XOOPOMOP
a6 line #exact 	OOPPOXLO
a6 line #unit 	NMOOO\\MO
a6 line aunit 	KOOPOYOO
a6 line chatter(- 	NVSONOOO
a6 line detail(- 	OYOOMOOO
a6 line food() 	SQNOPPPP
a6 line food() line	NRTOMOPP
a6 line food(- 	OXPOMOOO
a6 line food3 	NYNPLPPP
a6 line measure 	NOOPOWOO
a6 line unknown3 ^	KWOPOPPP
a6 line unknown3 line	GbMONOOO
a6 stop #01 	MOOOTRMS
a6 stop #02 	LNOON]NO
a6 stop #03 	KOOOPYOO
a6 stop #exact 	OOPPO[IO
a6 stop #exact line	PPPPPLUO
a6 stop #unit 	MLOOOaKN
a6 stop #w0 	OOOPOUSK
a6 stop #w2 	RNOOOWMO
a6 stop a 	RPPPNSOP
a6 stop aunit 	HOOOO^NO
a6 stop chatter 	VMTOMOOO
a6 stop chatter(- 	M]MOLOOO
a6 stop detail 	USLPNOPP
a6 stop detail stop	VMOPOOPP
a6 stop food() ^	NSLPTPPP
a6 stop food() colon	OYKOOPOP
a6 stop food() stop	M]LOLPPP
a6 stop food(- 	QZOOLOOO
a6 stop food(- and	OXMPMPPP
a6 stop measure(- 	NWNOOOOO
a6 stop unknown1 	ROOPSPPP
a6 stop unknown3 stop	L[NONOPO
a6 with #01 	POOOOWMO
a6 with #03 	ROOONVMO
a6 with #04 	ZOOONONO
a6 with #exact 	NOOOO]JN
a6 with #unit 	ONNOO]KO
a6 with #w0 	PSNOOVMN
a6 with #w1 	PNMOM_MN
a6 with #w2 	KMRONWRO
a6 with aunit 	TNNONVNO
a6 with chatter ^	UNSOMPOO
a6 with chatter and	ZNMPMPPP
a6 with chatter comma	WMPOOOOO
a6 with chatter line	POSPNPPP
a6 with detail(- 	MTXNONNN
a6 with food() and	RRUOKOOO
a6 with food() comma	QJUOUOOO
a6 with food() stop	RVOOLOPP
a6 with food(- 	NQWNQNNN
a6 with food-) 	MSROSNOO
a6 with food-) and	O\\POHOOO
a6 with food-) colon	PLLPYPPP
a6 with food-) comma	OIOO\\OOO
a6 with food-) stop	OJSOVOOO
a6 with food-) with	MKYOROOO
a6 with food2 	QSOOSOOO
a6 with food2 comma	QLTOQOOO
a6 with food2 with	NNWPOPPP
a6 with food3 and	MPWPMPPP
a6 with food3 comma	RKSOSOPO
a6 with measure 	SMUOMSNN
a6 with measure ^	XOOPOONO
a6 with unknown3 	OOWONOOO
a6 with unknown3 and	JXROOOOO
a6 with unknown3 stop	VMOPOPPP
a7 #0.003 	OYOPOKPP
a7 #01 	STQOKPOO
a7 #01 :	YOOOONMO
a7 #01 _	XHMPTPPP
a7 #01 with	N[IPOPPP
a7 #02 	OUSNPNNN
a7 #02 -	UQOPPMPP
a7 #02 :	MOSOWONO
a7 #02 in -	OPPPYNKO
a7 #02 of	\\MLOOMOO
a7 #02 with	OQTOOOOO
a7 #02size 	TUJPOPNP
a7 #03 :	^NNONNNN
a7 #04 	VOJOVOOO
a7 #04 ,	LOPPPVPP
a7 #04 -	QPNPVLOP
a7 #04 :	^NNONLNO
a7 #05 	SOKOWOOO
a7 #05 -	RPOPXMKO
a7 #exactg 	KZWMJRNM
a7 #exactg +	P[KOMQOO
a7 #exactg ,	PXNOLRNP
a7 #exactg , then	N\\KONPOO
a7 #exactg /	NXOONROO
a7 #exactg ;	N_JOMPOO
a7 #exactg and	O_JOMPOO
a7 #exactg madewith	PJWPPPPP
a7 #exactg of	ZTNOLLOO
a7 #exactg with	KVQPOQOP
a7 #exactjin 	HNPPPZPP
a7 #exactkg 	RKPPPTPP
a7 #exactlb 	RXLPPLOP
a7 #exactml 	IQ]OMONO
a7 #exactoz 	LTUPNPOO
a7 #unitball 	MWPPPQLP
a7 #unitbite of	UPPPPKPP
a7 #unitbottle 	JVSOOPPP
a7 #unitcup 	IVTOPNRO
a7 #unitcup of	[OKONOOO
a7 #unitglass 	KTMUOPOP
a7 #unitglass of	MTPPPPPP
a7 #unititem 	KRTROPOP
a7 #unititem _	VVFOOPPP
a7 #unititem with	OUNPOPPP
a7 #unitliang 	INZPPPPP
a7 #unitpack 	OVNPOPPP
a7 #unitpack ,	YLMPOPPP
a7 #unitpiece 	OWNONQOO
a7 #unitpiece with	OKWPOPPP
a7 #unitplate 	VRJOOROP
a7 #unitpump 	PKVPPPPP
a7 #unitscoop 	LNXPOPPP
a7 #unitscoop of	PLWPOPPP
a7 #unitserving 	JUKVOQOQ
a7 #unitserving _	NYJPPPPP
a7 #unitslice 	J[SOLQOO
a7 #unitslice of	NOZOMMOO
a7 #unitsquare of	NVNPPPPP
a7 #unitstrip of	TNOPPPPP
a7 #unittablespoon 	KUSOOPPP
a7 #unittablespoon of	TVKONOOO
a7 #w0half ,	YLPONNOQ
a7 #w0half _	PNKPXPPP
a7 #w0shared 	XMOONLSP
a7 #w0shared with	WNOPPNPP
a7 #w1 _	[FMORPPP
a7 #w2 _	SLNOUPPP
a7 #w2 with	OJWPOQPP
a7 #w2a of	VJPPPPPP
a7 #w3 	RQMOSOPO
a7 #w3 and	KTPPSOPP
a7 196 	PMMPVPPP
a7 30% 	POLUOPPP
a7 7up 	MMNPWPPP
a7 ^ 	QXKMJ[KO
a7 ^ #	WPPPPJPP
a7 ^ \$	]LPPPHPP
a7 ^ -	YPPPOJPP
a7 ^ so	TNOPNRPP
a7 ^ the	\\IPPPLPP
a7 ^ with	XJPPOPPP
a7 ^ £	WOPPPJPP
a7 ^ ₹	YLPPPLPP
a7 a 	VTUMMMMM
a7 about 	LKNNOSTU
a7 activia 	ONNPUPPP
a7 actual 	TUONPJPP
a7 actually 	JPPPPPWP
a7 added 	MUJNTSPP
a7 adobo 	QQKPSPPP
a7 after 	TOVOPNKO
a7 ahi 	PPKPUPPP
a7 aioli 	PSMPORNP
a7 air 	KNLP\\PPP
a7 aka 	GL\`OOOOP
a7 all 	WJMOTPOP
a7 aloo 	RKMPVPPP
a7 also 	ITOOPURO
a7 am 	KVOOPRPP
a7 americano 	PVRPJNRO
a7 americano with	WMNPNPPP
a7 andouille 	PPRPMPMT
a7 animal 	ONOPTPPP
a7 anmitsu with	OJWPPPPP
a7 anna 	PXPPIPPP
a7 anpan 	PQTPLPOP
a7 any 	IPOYPPPP
a7 anyway 	KPPPPUPP
a7 apple 	ZPMONONO
a7 apple ,	SPQPMQMR
a7 apple , (	OOMPVPPP
a7 apple and	WKQPPNPP
a7 apple with	UUHPOOPP
a7 apricot 	POOPVPMO
a7 are 	ZMOOPLOP
a7 arepa with	NMWPOPPP
a7 as 	]MOOOLNO
a7 asahi 	NPJPXPPP
a7 asam 	PXPPHPPP
a7 asize 	ONRONOUO
a7 asparagus 	O[NPLNNP
a7 at 	hHLNQMJN
a7 at the	cKKNMONO
a7 ate 	HMMNNQZV
a7 ate the	NTLPPRQP
a7 aunitbag of	MXLPPPPP
a7 aunitbed of	NUNPPROP
a7 aunitbite of	ZFPPPPPP
a7 aunitbowl with	OJWPPPPP
a7 aunitcan of	PZIPOPPP
a7 aunitcup of	ZNNONOOO
a7 aunitdash of	PWJPPPPP
a7 aunitforkful of	UKPPPPPP
a7 aunitglass of	RTMPOOPP
a7 aunithandful of	NVRONNOO
a7 aunitladle of	LVOPPPPP
a7 aunitpack of	OWOPOPNP
a7 aunitpacket of	K\\KPOPPP
a7 aunitpiece of	KZLPPPPP
a7 aunitpot of	LVOPPPPP
a7 aunitside of	L\`EOPPPP
a7 aunittablespoon of	NSRPOPPP
a7 aunittall ,	VKOPPPPP
a7 avalakki with	PNSPOPPP
a7 avocado 	MSQPLPTO
a7 avocado ,	MIXPNSOQ
a7 away the	UOPNPPPP
a7 ayam 	IOQPXPPP
a7 ayam with	PHXPPPPP
a7 b 	TOOPRNMP
a7 baby 	TKOPTPPP
a7 bad 	VNNOPPPP
a7 bag of	JWOPPPPP
a7 bagel 	QSSPKOQP
a7 bagel +	NVOPNPPP
a7 bagel with	N]KPKPPP
a7 baguette 	TUOPIOQP
a7 bajji 	QPPPNMTP
a7 baked 	MSOPQQPO
a7 baked in	OJXPOQPP
a7 baklava 	UOPPNOOP
a7 bamboo 	PPSPMPPP
a7 ban 	PLNPVPPP
a7 banana ,	ROQPLTOO
a7 banana and	SRPOJROO
a7 bao 	SKXPKRNP
a7 bao and	PTPPLPPP
a7 bar 	ROVOMPMO
a7 bar with	PLNPXPPP
a7 barley 	NOQPRPPP
a7 barli 	NPMPVPPP
a7 barra and	PUPPLPPP
a7 base of	JPWPPPPP
a7 basically 	JNXOPQPP
a7 basil 	OVKPPPPP
a7 basil ,	WNNPQLPP
a7 bassaru 	PTNPNPPP
a7 bathed in	MNUPPPPP
a7 be 	YMOPOLPP
a7 bean 	PMPPRQMR
a7 bean ,	MRPPSPPO
a7 bean and	RNMPTPPP
a7 beef 	LNSPSNSP
a7 beef _	LNMPYPPP
a7 beef and	OJRPWOPP
a7 beef or	PPKPUPPP
a7 beehoon 	WSJPMPPP
a7 beet 	PTMPOPPP
a7 before 	[MNONONP
a7 belvita 	OQOPNLWP
a7 beneath 	KPPPPVPP
a7 bento 	WLRPKPQP
a7 bento with	PJXPOPPP
a7 beside 	OPPPPUMP
a7 between 	YMTONMMP
a7 bfast 	GSPPRPOU
a7 bhaji ,	ONLPWPOP
a7 bhakri 	PSOPNKVP
a7 birthday 	IWPPPPPP
a7 biryani 	ROWPGOQP
a7 biscoff 	NMOPVPPP
a7 biscuit 	MPNPVPOP
a7 bite 	PMWPJROP
a7 black 	NOHP\\POP
a7 blended with	NJYPPQPP
a7 blizzard 	POUPIPSP
a7 blood 	QNKPVPPP
a7 blue 	NOIP[PPP
a7 blueberry 	PVNPMQNP
a7 board with	OJWPPQPP
a7 boat 	PJNPXPPP
a7 both 	HPPPOPZO
a7 bother with	VNMOPPPP
a7 bought 	VLPPPLSP
a7 bowl 	UPTPFQOQ
a7 bowl (	WNOOMQNO
a7 bowl ,	QUJPNPSP
a7 bowl with	PNVPNNPP
a7 braised 	POMPUPPP
a7 bran 	PWNPNOOP
a7 bread , with	OGMP]PPP
a7 breakfast 	IVOPSPPP
a7 brew 	SPOPNTMP
a7 brewed with	NJYPOPPP
a7 broccoli 	NSPPNPRP
a7 broccoli and	OTQPMPPP
a7 broth 	PNSPNOSO
a7 brought 	JNPPPXPP
a7 brought in	STNOONOO
a7 browny 	WRNPJPPP
a7 browny with	SRLPOPPP
a7 buckwheat 	POKPWPPP
a7 buldak 	OOPPVOMP
a7 bulgur 	NVOPMPPP
a7 bun 	TQNPOOQP
a7 bun ,	OPTPVOLL
a7 bun and	PTNONQPP
a7 bun with	MOYOMPPP
a7 burger 	RPQPOOOO
a7 burger and	QRSPJQOP
a7 burned 	UPPPPPPL
a7 burrata 	PTOPLNTP
a7 burrata with	OUNPOPPP
a7 burrito with	QKUPNROP
a7 buta 	MNOPXPOP
a7 butter and	PPSRMPOP
a7 buttered 	ONOPTPPP
a7 buttermilk 	RPUPIPPP
a7 buttery 	KVOPQPPP
a7 by 	WMNOPUKO
a7 by the	WNOPNPPP
a7 cabbage 	RQUPGQPP
a7 cabbage ,	MQVPMPPP
a7 caf 	NMOPVPPP
a7 cafeteria 	LUPPPOPP
a7 cake 	RLSOOMTO
a7 cake ,	SRIPVNOP
a7 cake and	VPPPKPPP
a7 can 	STNOQLOP
a7 candy 	RLNPUPPP
a7 cane 	MOOPWRMP
a7 canned 	OLQPTPPP
a7 cantaloupe 	PVNPKTNP
a7 cappuccino 	QOVPKPPO
a7 cappuccino with	TLQPOOPP
a7 caramel 	TKMPVPPP
a7 caramel ,	QMLPUNTO
a7 carrot 	RNXOJPQN
a7 casserole madewith	PLVPOPPP
a7 cauliflower 	RIQPVPPP
a7 celebrated with	JPPPPVPP
a7 cha 	LMTPSPQP
a7 cha with	TKQPPPPP
a7 chai on	ONVPNPPP
a7 chapati 	PUNPJQQP
a7 chawal 	VRMPKPPP
a7 cheddar ,	UNSPNLNS
a7 cheese , madewith	OPIPXPPP
a7 cheese and	OKPQUNSO
a7 cheese madewith	NOWPMPPP
a7 cheeseburger 	PPVPKPPP
a7 cheesesteak with	PMTPPPPP
a7 chef 	ULLPTPPP
a7 cherry 	QPIOUPRO
a7 chicken 	MQSOROPO
a7 chicken , with	PJNPYPPP
a7 chicken _	MLOPYPPP
a7 chikuzenni 	QTNPMPQP
a7 chili 	ONKPXRKS
a7 chili +	PTMPPPPP
a7 chilla 	PPPPPJWP
a7 chinese 	KNUPRPPP
a7 chip 	OSQOLRQO
a7 chip and	QUOOKROO
a7 chip with	OXKPNPPP
a7 chirashi 	UNPPOPOP
a7 chobani 	PNNPUPPP
a7 chocolate 	QKJO[POQ
a7 chocolate ,	OPRPSOLR
a7 chop 	PQSPLPQO
a7 chop with	OZIPOPPP
a7 chose 	KRRPPQPP
a7 chow ,	PLWPMPPP
a7 chowder 	WPOPLQNP
a7 chunk 	LNWPNPPP
a7 chutney 	QTRPIPPP
a7 cinnamon 	PLKPYPPP
a7 clam ,	PRIPVPPP
a7 clementine 	PROPJSRP
a7 clif 	LPOPXPNP
a7 cloud 	VINPTPPP
a7 cm 	IOOVSPPP
a7 coated ,	NPMOWPQP
a7 coated in	LJ^PNPPP
a7 cob _	PJPPWPPP
a7 cocktail 	OJNPZPPP
a7 cocoa 	SJNPVNRP
a7 coconut 	OJLP\\OPP
a7 coconut ,	MNPPRONV
a7 coffee 	URQOJPPO
a7 coke and	VPPPPKPP
a7 coleslaw 	PTPPLOQP
a7 con 	KNTOTPPP
a7 congee 	SUKPLPPP
a7 consisted of	IMPPP\\OO
a7 cooky 	SNKOQPSO
a7 cooky ,	QNNPUPPP
a7 cost 	UPPMPPOP
a7 courgetti 	OWOPKPPP
a7 covered in	MLYPOPPP
a7 crab 	NKLPZOSP
a7 crab with	OVMPNPPP
a7 cracker and	PTPPLQPP
a7 cranberry 	RJRPRROP
a7 craving 	TLPPRONP
a7 crazy 	PPJPVPPP
a7 cream of	OJMP[PPP
a7 crepe with	PLUPOPPP
a7 crisp 	KZLOPSOO
a7 crispy 	NSHPYPOP
a7 croissant 	[QLPKRLP
a7 crumble 	PSNPPPPP
a7 crumbly 	JXOOPPPP
a7 crumpet with	MYLPNPPP
a7 crunch 	KNPPXNRP
a7 crunchy 	NPKPXPPP
a7 crushed 	POLPUPPP
a7 cruskit with	OWLPNPPP
a7 crust ,	MPOPTPPP
a7 crusty 	LUPPPPPP
a7 cube 	WPKPOPPP
a7 cucumber with	PXKPMPPP
a7 cuisine 	OMMPYNOP
a7 culture 	OLMPZPNP
a7 cup 	OPVPJROP
a7 cupbap 	PMXPLPPP
a7 curry 	OUKPRSMO
a7 curry ,	PQKPUPPP
a7 curry and	OVLOKUOO
a7 cut 	NONPWPPP
a7 dahi 	QVOPKPPP
a7 dakgalbi with	KWOPOPPP
a7 dal 	TSQPJPOP
a7 dal ,	OPMPROMV
a7 danhobak 	WOKPOOQP
a7 dark 	OONOVPOP
a7 date with	PUMPNPPP
a7 daveshotchicken 	LPOPSMUP
a7 day 	]OOORHNO
a7 daz 	OKIP\\PPP
a7 de 	MJSOWPPP
a7 deal 	PPWPIPPP
a7 decaf 	OKNPXPOP
a7 decaf ,	NOLPWPPP
a7 deli 	PKQPUPPP
a7 deli ,	INWPOTOO
a7 deopbap 	YMPPMNPP
a7 dessert and	RKPPSPPP
a7 di 	LPOPVPPP
a7 didnt 	YOOPOLOP
a7 dill 	PLMPWQOP
a7 dinner 	FVOPPPPU
a7 dinner _	HYPPPPPP
a7 dinner with	QJYPNOPP
a7 dip 	OUOPJTPO
a7 dipped in	MWQONOOO
a7 dog 	SNRPKSMQ
a7 domino 	MKNPZPPP
a7 don 	\\MOPLNOP
a7 dosa 	TOPPNMRP
a7 dosa with	OWKPOPPP
a7 double 	IOROXQNP
a7 doughnut 	TNTPJPPP
a7 doughnut with	OJXPOPPP
a7 douhua with	PWKPOPPP
a7 dr 	VJPPPPPP
a7 drank 	IOOOPTYM
a7 dream of	LTPPPPPP
a7 dressing ,	QQJPTPQO
a7 dried 	RMJPWPPP
a7 drink 	UL[MFQPP
a7 drink , with	OLNPYOPP
a7 drink the	LONWPPPP
a7 drumstick ,	MPMQUPPP
a7 dry 	QYLOMPOO
a7 dry ,	UUGPPPPP
a7 dumpling 	OPMPLQXP
a7 dumpling with	PXKPNPPP
a7 dunkin 	OLOPWPPP
a7 during 	XNOOONOP
a7 e .	OLWPOOOP
a7 eat the	LOOVOPPP
a7 edamame 	MUOPNSNP
a7 egg 	RPSOIOSO
a7 egg ,	NRSOMTLR
a7 egg , the	YMOPOOOP
a7 egg in	RNWONQMN
a7 egg the	OOVPMPPP
a7 eggplant 	VMQPLPPP
a7 empanada 	LQOPNOWP
a7 energy 	\\NNOPKOO
a7 energy ,	UTNOOMOO
a7 energy and	RWOOMNOO
a7 enjoyed 	NNPPPVOO
a7 espresso 	UKSPMOQP
a7 extra 	DeGMMRTQ
a7 f 	UOPPPLPP
a7 fage 	MOIP[PPP
a7 fah 	OOUPMPPP
a7 fajita 	QNJPWOQP
a7 famous 	HRNPXPPP
a7 fan 	RLUPKSOP
a7 farmer 	OPKPVPPP
a7 farmhouse 	PTTPLPMP
a7 fastfood ,	NPNPXPMO
a7 fat 	PMMOXOPP
a7 featured 	LPPPPUPP
a7 feta 	PNPPRPPP
a7 filled with	IH\`OSOOO
a7 fillet 	QTRPHMTP
a7 finished the	JPPPPPVP
a7 fino 	PMPPSPPP
a7 fish 	MPKPYPQM
a7 fishball 	MOUPOPPP
a7 flake with	PTNPNPPP
a7 flapjack 	TPOPKPRP
a7 flavored 	OLNPSOXM
a7 flour ,	KQQPTPPP
a7 fluffy 	K]OPNKPP
a7 foam 	PJOPXPPP
a7 focaccia 	UOOPNSMP
a7 for 	XNLQNTKP
a7 for \$	WOOOPOLP
a7 for the	XPNNNOOP
a7 fragrant 	KVOPPPPP
a7 french 	MONOXPPP
a7 fresh 	SMIPWPQO
a7 fresh ,	OPPPRPPP
a7 fresh _	NMOPWPPP
a7 fresh or	OPLPUPPP
a7 fried 	ONKPYPPO
a7 fried in	MOQPTPPP
a7 frittata 	PUOPIPSP
a7 from 	TIYNPRLO
a7 from the	_LIONOLT
a7 frosted 	PMNPVPPP
a7 frosted with	OLUPPPPP
a7 froyo 	OOUPMPPP
a7 frozen 	TKKOYOPN
a7 fruit 	MNOPWPPP
a7 fruit ,	MPKPYPQO
a7 fry 	SSOOJMSR
a7 fryer 	NLOPXPPP
a7 full 	LMTPNRTP
a7 fun 	RVOPJNQP
a7 gado 	VMOPNPPP
a7 gammon 	PWPPJPPP
a7 garaetteok 	VOLPOOQP
a7 georgia 	MOTPPPPP
a7 get the	XOLMPPPP
a7 gim 	NQUPLPPP
a7 ginger 	PMNPVPPP
a7 glazed in	MNUPPPPP
a7 glazed with	OKWPPPPP
a7 glenfiddich 	MPPPTPPP
a7 glossy 	KRUOPPPP
a7 gnocchi 	SRNPQPLP
a7 gnocchi with	OWLPNQPP
a7 goat 	PRJPUPPP
a7 gobi 	TLMPSPPP
a7 going 	[MJOOPPP
a7 gold 	NMNPWPQO
a7 goreng 	RRKPQROP
a7 grain 	OMOPVOPP
a7 grain ,	MOMPWPPP
a7 grande 	KWOPOPPP
a7 granola ,	QPUPKPPP
a7 granola and	PRSPMPPP
a7 grape 	NLSPLPXP
a7 grapefruit 	QNLPPPUP
a7 grated 	OKOPXPQO
a7 gravy ,	NOKPWQKU
a7 greek 	OKJP]PPP
a7 green 	ONOOXNLS
a7 green ) ,	LKOPZPPP
a7 grey 	QOMPTOOP
a7 grilled 	SOJPSPPP
a7 grit , madewith	POMPUPPP
a7 ground 	NLNOYORP
a7 gruyere 	PLOPUPUK
a7 guacamole 	PSNPQPMR
a7 guan 	PKNPWPPP
a7 guk 	PQLPOTPP
a7 gum 	OLUPPPPP
a7 gyg 	ONOPVOOP
a7 gyro 	SJNPUPPP
a7 gyro with	QIWPOPPP
a7 had 	IOOMNQYT
a7 had _	JWPPPPPP
a7 had the	YNKNPPPP
a7 haidilao 	OQUPKPPP
a7 hakka 	MNMPWPPP
a7 halfsugar with	OLWPOPPP
a7 ham ,	OQTPLPNR
a7 ham and	NLPOXOOP
a7 harissa 	POJPWPPP
a7 harvest 	PJNPXPPP
a7 has 	SLXOPNMP
a7 hash of	PNVPLPPP
a7 hashbrown 	PSNPLMVP
a7 have the	WKOQOPPP
a7 hazelnut 	OLOPVPSM
a7 head 	KOOPWPOP
a7 heart 	ORUPKPPP
a7 held 	NPPPPSPP
a7 heytea 	NLMP\\PNP
a7 hiang 	PRPPOLTP
a7 his 	OVMOOPOP
a7 hiyayakko 	PTOPMPPP
a7 hold the	MNMXQPPP
a7 hole with	PXIPPPPP
a7 home the	VLOOPPPP
a7 homemade 	HTOPTPQP
a7 honey 	NPNPVPOP
a7 hot 	UMONSOPO
a7 hotdog 	STNPKOQP
a7 hour 	RLOPUPOP
a7 huajuan 	PUPPLPPP
a7 i 	XLOOOQNP
a7 ice 	POTPPONQ
a7 icecream 	TQOPNOQO
a7 iced _	LMPPWPPP
a7 icing on the	VNOPNPPP
a7 idiyappam 	PTPPLMSP
a7 idli 	OMNPQNXP
a7 idli with	OYJPOPPP
a7 ikan 	MMKP[PPP
a7 im 	YLOPONOO
a7 imitation 	PNKPXPPP
a7 injera 	OVPPLPPP
a7 into 	HMTOZQON
a7 into the	KOVPPPPP
a7 irvin 	PJMPYPPP
a7 is 	[JTOPJOO
a7 it 	ROOPOPOR
a7 item _	MVNPPPPP
a7 its 	ULTOONQN
a7 jagariko 	PPVPJPPP
a7 jalebi 	VNOPNPPP
a7 jam 	STNPLPOP
a7 jam ,	RNQONSSM
a7 jamba 	KOPPSTOP
a7 jan 	WPPPPOKP
a7 jerry 	OMOPTPPP
a7 jewel 	VKPPPPPP
a7 ji 	UPOPKOSP
a7 jinro 	NMOPVPPP
a7 jorim 	PYJPNPPP
a7 juice 	SQOPNOQO
a7 juice with	OKVPOQPP
a7 juicy 	LVPPOPPP
a7 just 	BOWNPWRQ
a7 just the	JUOPPNUO
a7 k with	OVNPMPPP
a7 kaisendon 	WOPPJPPP
a7 kamaboko and	VPPPPKPP
a7 kangkong 	QRQPKPPP
a7 kari 	PPOPJPWP
a7 katsu 	JMMP]OQP
a7 kefir with	OVLPOPPP
a7 kettle 	QOLPUPPP
a7 kfc 	ONMPZNNP
a7 khichdi 	RRSPINRP
a7 kimbap 	PNWPLMTP
a7 kimchi 	RUMPMQOP
a7 kiwi ,	WPLPMPPP
a7 komatsuna 	VSNPKPOO
a7 kombucha 	PMYPKPPP
a7 kongguksu 	TPSPIPPP
a7 konnyaku 	NPTPNOLU
a7 kraft 	OLNPXPOP
a7 krispy 	PPOPVPLP
a7 kuah 	OKNPYPPP
a7 kun 	NMYPLPPP
a7 kurkure 	LPPPOPUP
a7 lababdar 	NPPPOWLP
a7 lamb 	MKNP\\PPP
a7 lamb and	OLUPQPPP
a7 lapi 	MMSPSPPP
a7 large 	MOQNPORT
a7 lasagna 	WSKPLPPP
a7 lasagna ,	SUJPOPPP
a7 lasagna with	NQLPRSPP
a7 latte 	TPXRGPNN
a7 latte ,	PQPOMNVO
a7 latte and	UPPPNNOP
a7 latte with	VLRPMPPP
a7 layer of	JNXPPPPP
a7 leaf 	NOOPORSP
a7 leaf ,	LPSPQPPP
a7 lean 	HONP[PPP
a7 leftover 	JQWONPPP
a7 lemak 	PPSPMPPP
a7 lemak with	RUMPMPPP
a7 lemon 	RJKPYPPQ
a7 lemongrass 	PNIPYOOS
a7 lentil and	OOPPSPPP
a7 less 	PPEP\\PPP
a7 lettuce 	NQWOLPOP
a7 lettuce and	KSVPLQPP
a7 level 	SOOOWNLO
a7 liangpi 	SLUPMPPP
a7 light 	KOROUPQO
a7 light and	OMLPYPPP
a7 lightly 	RMMPUPPP
a7 like 	PKNOOPVS
a7 like ,	JMTOOYNO
a7 lime 	WLHOYONP
a7 lindt 	PNOPXMOP
a7 log 	GPPPPYPP
a7 long 	MNMPZPOP
a7 loofah 	PSQPLPPP
a7 lotus 	POKPWPPP
a7 lowsalt ,	OOLPVPPP
a7 lowsugar 	QORSIPSO
a7 lowsugar , madewith	PPMPTPPP
a7 lunch 	MRNOPNOW
a7 lunch ,	VPPPOJPQ
a7 lunch of	HZPPPPPP
a7 lunch with	UOLPPPPP
a7 m 	HPZPPOPP
a7 m and	OOOPUOPP
a7 macaron 	QSTPJOPP
a7 macchiato 	OOUPLORP
a7 mackerel 	MRQPLUNP
a7 mackerel and	PKPPVPPP
a7 made 	GYOPQQOP
a7 made with	RKWOOQOO
a7 maggi 	RNPPSPIT
a7 maggi with	OULPOQPP
a7 make 	XJPPPOPP
a7 maki 	POOPQNMV
a7 making 	VLPPPNPP
a7 malatang 	ONWPMPPP
a7 mamak 	MOWPMPPP
a7 manchurian 	OMWPMPPP
a7 mango 	OMMOYOPO
a7 mango ,	URNPKQPP
a7 mango with	OVLPOPPP
a7 maple 	QLLPXQMP
a7 marksandspencer 	MOOPVPPP
a7 marmalade 	SUPPIPPP
a7 masala 	WNKPPROP
a7 mash 	OWQPIPPP
a7 mate 	POYPHOQP
a7 may 	UPPPPKPP
a7 mayonnaise and	OGTPURPP
a7 mcdonald 	LOOPTRPP
a7 me 	ONMPSUOO
a7 meal 	TKZPMMMP
a7 meal on	WOMPOMPP
a7 meal with	OF\\POQPP
a7 meat ,	NOIP[ORN
a7 meat , and	PLOPVPPP
a7 meat and	LKOPZPPP
a7 meatball 	LQMPTOUP
a7 meatball ,	RPLPQQPP
a7 meatloaf madewith	PPJPVPPP
a7 medium 	LPIVUPPP
a7 mee 	QNWPJPPP
a7 mee with	VIRPOPPP
a7 meiji 	OMNOYONP
a7 mein , with	PPIPXPPP
a7 melon with	PLMPWPPP
a7 melt 	WPNPHOTP
a7 melted 	NKUORPPP
a7 menma 	PPWPIPPP
a7 mentai 	POKPVPPP
a7 merlot with	VMNPOPPP
a7 met 	TMPPOPPP
a7 mi 	PKVPOPPP
a7 milk with	PITPTPPP
a7 milkshake 	QNSPNOQP
a7 milkshake madewith	PORPNPPP
a7 mince 	OUQPKPPP
a7 mince and	QVSPHPPP
a7 minced 	PNJPYPPP
a7 minestrone 	TPPPNPNP
a7 mint 	OLQPUPPP
a7 minus the	DNKdOPPP
a7 minute 	PJOPXPPP
a7 miso 	ONLPYPPP
a7 misugaru with	PJXPOPPP
a7 mix ,	OOMPWPPP
a7 mix of	PNWPJPPP
a7 mixed 	QKOPVOPP
a7 mochi with	LXMPOPPP
a7 momo with	PWKPOPPP
a7 morning 	SKOPPRPP
a7 mosburger 	PPWPJPPP
a7 mostly 	LNWOPPPP
a7 muesli with	O[JPMPPP
a7 muffin 	PUNPLQQP
a7 muffin ,	PLNPWPPP
a7 mukbang of	WIPPPPPP
a7 mum 	MUPPPNPP
a7 muscat 	PPPPOMUP
a7 mushroom 	PNOPSQLT
a7 mushroom , with	OYLPMPPP
a7 mushroom _	PJOPWPPP
a7 mustard on	MOKPUSPP
a7 mutton 	NKNPXPLU
a7 my 	UWKNPONO
a7 myself with	JOPPPYOO
a7 naan 	OSOPNUKQ
a7 namul 	PSTPIPPP
a7 nana 	UPTPHPPP
a7 nando 	LNOP\\RKO
a7 nasi 	NXMPNORO
a7 natto 	QTOPLORP
a7 near 	WNNOOPPP
a7 nest 	PWMPPKQP
a7 net of	JPPPPVPP
a7 new 	VLLOUONO
a7 nigiri 	NUOPLLWP
a7 nigiri ,	UMNPOROP
a7 no 	LHIgRNMO
a7 no .	XOOOUKMO
a7 no _	MONWOPPP
a7 nonfat 	RLSPOPRO
a7 noodle 	RNYOKMRO
a7 noodle , then	PWMPMPPP
a7 noodle _	TINPUPPP
a7 noodle and	RSNPMROP
a7 not 	^MKLTMNP
a7 not the	TPPPPPLP
a7 nugget 	MQMOIO^O
a7 nut and	OHPPXQPP
a7 nut with	TPNPRMPP
a7 nutty 	JYNPPPPP
a7 oat and	PKRPSQPP
a7 oatcake with	NZKPNPPP
a7 oatmeal 	STOPLQNP
a7 oatmeal ,	UVIPMPPP
a7 oatmeal , madewith	PONPSPPP
a7 oatmeal and	UMVPIPPP
a7 oct 	VPPPPPKP
a7 off 	URPPPNPK
a7 off the	QONVPPMP
a7 offal 	PPRPNLUP
a7 oil 	NOKPUORR
a7 okonomiyaki 	MOUPMPPS
a7 old 	UNIPXOMP
a7 olipop 	POXPIPPP
a7 olive ,	UONPOPPP
a7 omelette 	YQKPLSLP
a7 omelette , madewith	POMPUPPP
a7 omelette , with	OHLP]PPP
a7 omelette with	OUNPMQPP
a7 one 	POOPXPKP
a7 onigiri 	OTRPGOUP
a7 onigiri with	PLUPPPPP
a7 onion 	SOWPIOPP
a7 onion and	KK]ONPPP
a7 only 	DRMOQT\\O
a7 oolong 	PNUOPNPP
a7 orange 	PUMPRLQP
a7 orange ,	SPOPLOQR
a7 order #	KNPPPXPP
a7 oreo 	TLMPTPPO
a7 oriental 	PPJPVPPP
a7 original 	MLJP]PPP
a7 original with	PXKPMPPP
a7 other 	UOOOUNMN
a7 our 	VMOOPPOP
a7 out of	]GONPSLP
a7 out of the	VPOPPPLP
a7 out the	NLK\\OPPP
a7 over 	EXSMOXNO
a7 pack 	UQTPIPNO
a7 packed with	OJWPPPPP
a7 packet 	ONSPPPPP
a7 padang 	SMYPIOOP
a7 pancake 	RROOIMWQ
a7 pancake -	TTLPMPPP
a7 pancake with	OWKPOQPP
a7 pandan 	PPJPWPPP
a7 panera 	ONOPVOOP
a7 pappu 	MWOPMPPP
a7 paratha 	OSNPKNWO
a7 paratha ,	PPTPLPPP
a7 paratha with	NYKPOPPP
a7 parfait with	PLUPPPPP
a7 parmesan with	LSNPNUPP
a7 past 	]OPPPJJP
a7 pasta , with	PMMPWPPP
a7 paste 	OYOPJPPP
a7 pastrami and	PKPPVPPP
a7 pastrami on	NLLP[PPP
a7 pastry ,	ONOPUPPP
a7 patty 	OWLPOQPP
a7 pav ,	OLSPOSOP
a7 pav with	QJVPOPPP
a7 pea ,	QMNPVNOQ
a7 peach 	PPJPWPPP
a7 peach ,	[PNPMLOP
a7 peanut 	RLNOUPMS
a7 pear 	VRMPLPPO
a7 pear (	QPJPVPQP
a7 peeled and	UNSPJPPP
a7 pepper 	RPMPRPPP
a7 pepsi 	NONPUPPP
a7 per 	YOOPOOJO
a7 pho ,	UPLPPPPP
a7 pho with	QLUPNPPP
a7 pick 	POOPXMNP
a7 pickled 	OMJP[PQO
a7 pico 	POTPMPPP
a7 pie 	QPLPQRRO
a7 pie ,	QMNPTLUP
a7 pierogi 	OVOPLORP
a7 pig in	MONPWPPP
a7 pilau 	PMOPTPPP
a7 pineapple 	NOPPTPPP
a7 pink 	OMOPUPPP
a7 pita 	PTPPLRMP
a7 pizzaexpress 	OLNPWPPP
a7 plain 	LQQPTPOP
a7 plate with	NH[PNRPP
a7 platter 	PNWPKPPP
a7 platter with	PGZPOPPP
a7 ploughman with	PKUPPPPP
a7 plum 	PPRPLPTO
a7 pm 	LTOPPROP
a7 pocket ,	OLNPWPPP
a7 pocky 	PMMPVPPP
a7 poke 	JOPPYOPP
a7 poke with	PLUPPPPP
a7 pongal 	RTOPKPPP
a7 popcorn 	QSOPMRNO
a7 pork and	NLQPVPPP
a7 pot 	ROSPKQQO
a7 pot of	PMUPNPPP
a7 potato ,	MLSPTPPQ
a7 potato with	OVNOPOOO
a7 potpy with	VPPPPJPP
a7 powder 	TOXPFRNO
a7 pre 	OPOPTPPP
a7 prepared 	KPPNUSPP
a7 prepped 	VKPPPPPP
a7 pretzel ,	MOMOVROO
a7 prosciutto and	OJRPVPPP
a7 protein 	PLXPPOMP
a7 provolone 	MMZPIPSP
a7 pudding 	UOPPOONP
a7 puff 	QMTPLNUP
a7 pulao 	PWOPJRNP
a7 pumpkin 	RKOPSQPP
a7 puree 	PUOPLNRP
a7 puri 	OUSPIOQP
a7 put 	JPPPPPPV
a7 put in	JOSPPUPP
a7 qingtuan 	POVPLOQP
a7 qty 	HPPPPPXP
a7 queso with	PULPPPPP
a7 raisin and	SNUPNLPP
a7 raita 	RUOPITMP
a7 ramen 	NOWPLPRP
a7 ramen in	WNNPONPP
a7 rasher 	MWMPPPPP
a7 raspberry 	OMLPWROO
a7 ratatouille of	PPTPLPPP
a7 rated 	XOPPPMNO
a7 ravioli 	QRQPLMSP
a7 ravioli ,	PKVPNPPP
a7 ravioli , with	PLOPUPPP
a7 raw ,	PUQPMPOO
a7 reading 	XLOOPOOP
a7 ready 	KONPXPPP
a7 really 	VOOPOPMP
a7 red 	UHJO]ONP
a7 reducedfat 	PLOPUPPP
a7 reese 	KPPPYPMP
a7 regular with	PVKPPPPP
a7 relished 	HPPPPYPP
a7 resist 	JPPPPWPP
a7 restaurant 	QJUPLPSQ
a7 returned the	UKPPPPPP
a7 rib 	PMPPSPQP
a7 rice 	RTPOJMQS
a7 rice ,	PNTOOQLT
a7 rice , with	OKKP\\PPP
a7 ring 	NXNPKROP
a7 ripe 	IXPPOPPP
a7 risotto 	XQPPGOQP
a7 ristretto 	OPZPIPOP
a7 rm 	ZPOPPPHP
a7 roasted 	OPKPVQPO
a7 roasted in	OLVPOPPP
a7 roasted with	PVKPOPPP
a7 roll ,	LPOPVPPP
a7 roll , then	PUNPOPPP
a7 roll with	ONYPLPPP
a7 rolled in	MMZONPOO
a7 rolled with	NKXPOPPP
a7 rooibo 	PMOPUPPP
a7 root 	OMOPUPPP
a7 rose 	QOJPVPPP
a7 roti 	SUMPJSNP
a7 rotten 	ZHOPPPPP
a7 round 	KOVORPOP
a7 rum and	PMKPZPOP
a7 rxbar 	PMUPNPPP
a7 ryvita with	OYLPOPPP
a7 sabzi 	OSQPLUJS
a7 sad 	GUPPPTPP
a7 sage 	OLLPYPPP
a7 sagu 	TRNPNPNP
a7 saint 	LPNPVPPP
a7 salad ,	POLOUROO
a7 salad , madewith	ONGP^OPP
a7 salad , with	UOKPSPPP
a7 salad madewith	UOQPLOPP
a7 salad on	LMOPWQPP
a7 salad with	OJXOQPOO
a7 salady 	NMOPWPPP
a7 salami 	PUSPIQOP
a7 salmon 	QMPOTSMO
a7 salt 	PLPPXONO
a7 salted 	NLIP^PPO
a7 samgyetang 	TORPJPQP
a7 san 	MLJZSPPP
a7 sandwich 	PQROJQSO
a7 sandwich , with	ONLPWPPP
a7 sandwich madewith	RMTONQOP
a7 sandwich on the	XOOPNNOP
a7 sandwich with	MH[PMUNP
a7 sangria with	VLOPOPPP
a7 sardine on	OKOPWPPP
a7 sauce ,	SRKOROOQ
a7 sauce _	LNOPXPPP
a7 sauce with	MONPURPP
a7 sausage 	NOMOUPRO
a7 sausage ,	LPQPRROP
a7 sava 	NKOPXPPP
a7 sayur 	NLNPXPPP
a7 scallion and	OLVPOPPP
a7 scallop 	RMVPLOQP
a7 scampi and	PMPPTPPP
a7 schnitty with	PTOPNPPP
a7 schnitzel 	PTOPMOQP
a7 seabass with	PSNPOPPP
a7 seafood 	MNNPYPPP
a7 seasoning 	LSNPSROP
a7 seed (	NOUPNPPP
a7 served 	LMPPPXPP
a7 serving of	FeNOMLOO
a7 sesame 	OMGP^PPP
a7 set 	MOYPMOOP
a7 set with	PKXPOPPP
a7 seveneleven 	SMOPTPMP
a7 sh 	VPPPPNLP
a7 shacha 	POKPWPPP
a7 shake 	ROVPIWKP
a7 shaomai 	WMMPPPPP
a7 shaped 	OPPPQPPP
a7 shaved 	POIPYPPP
a7 shawarma 	RNNPUPMP
a7 shepherd 	OOIPZPPP
a7 shiratama 	NNVPOPPP
a7 shokupan with	PSNPPPPP
a7 shredded 	PLJPZPPP
a7 shrimp 	ONPPRORP
a7 shrimp and	NIWOTPOP
a7 si 	KVPPOPPP
a7 siakap 	OOPPUOOP
a7 sicilian 	PLOPUPPP
a7 side of	NZIOPPPP
a7 silky 	LWPPNPPP
a7 silver 	QONKVPPP
a7 since 	ZNLOOOOO
a7 single 	PKOPTOTP
a7 sixinch with	PHYPPPPP
a7 skewer 	SSOPMNQP
a7 skinless 	OYONKPPP
a7 skip the	MMNZOPPP
a7 skipped the	RJMYNPPP
a7 skyr 	RUOPIPPP
a7 slice 	QQPPNPPP
a7 slice of	LXNPOPPP
a7 sliced 	TKKOWPPP
a7 small 	KOMOPSST
a7 small with	OWIPPQPP
a7 smoked 	PLLPYPPP
a7 smoky 	MUNPQPPP
a7 smoothy 	TRQPGRPP
a7 smoothy with	OKXPNQPP
a7 snack 	MXMOQNOQ
a7 snap 	PPOPPULP
a7 snapper 	PWOPKPPP
a7 soba 	SMVPIORP
a7 soba with	RKVPONPP
a7 soft 	KSPPSOPP
a7 some 	IaLNNOOO
a7 sorry 	IPPPPNZP
a7 soto 	PONPSROP
a7 soup 	YSROFRNN
a7 soup :	PPPPPWJP
a7 soup and	WQPOIROO
a7 soup madewith	NNWPOPPP
a7 soup with	PMVOMROP
a7 soup with the	NMVPOPPP
a7 sour 	SQJOSPPP
a7 sour with	PKUPOPPP
a7 sourdough with	NVLPNRPP
a7 soy 	MMOPZNNR
a7 soy and	PTLPPPPP
a7 spaghetti 	RSQPKPPP
a7 special 	OOUPMPPP
a7 spice 	QOMPVPOP
a7 spiced 	PQMPSPPP
a7 spicy 	TTJPNPPP
a7 spinach ,	TTMONOOO
a7 spinach and	SIROTPOP
a7 spread ,	PMNPVPPP
a7 spread with	MMWPPPPP
a7 sprout 	OLUPMOTP
a7 squash with	QXIPOPPP
a7 squid with	OXJPOPPP
a7 st 	WINPSPOP
a7 star 	KQPPWNOP
a7 start with	LPPPPTPP
a7 steak , then	OWMPNPPP
a7 steamed 	OMPOVMSP
a7 steamed in	WNKPPPPP
a7 steamed or	OPMPTPPP
a7 stew with	OLYPMPPP
a7 stewed 	PNOPTPPP
a7 stick 	SRNPKRQP
a7 stick ,	NVNPLQPP
a7 still 	YNLOOOPP
a7 stirfry 	POLPUQOP
a7 stole 	HOPPPYQO
a7 store 	MNNPWPQP
a7 strawberry 	TKKOUPRO
a7 strip 	ONXPKPPP
a7 studded with	OLWPOPPP
a7 stuffing ,	ORKPUPPP
a7 sub 	RNPPLPUP
a7 substitute ,	OOFP]PPP
a7 subway 	NPPPUOOP
a7 such 	VPPPPKPP
a7 suey ,	LPNPWPPP
a7 sugar +	OVMPOPPP
a7 sugar ,	SQKPRPPP
a7 sugar with	PTMPPPPP
a7 sugarfree with	RUKPOPPP
a7 sun 	VKPPPPPP
a7 sup with	PVKPOPPP
a7 super 	QOLPXONP
a7 sushi 	TOJPVNQO
a7 sweet 	LOFPaOPP
a7 sweet and	NNGP^PPP
a7 sweetened with	NILP]PPP
a7 swiss 	RLTOPPPP
a7 syrup and	NRPPOMUP
a7 table 	VPPPPLPP
a7 taco , with	POOPSPPP
a7 taco with	MPTPMRPP
a7 tadka 	PSPPMPPP
a7 taiyaki 	RNVPJPPP
a7 tamagoyaki 	QVOPJRNP
a7 tang with	PKUPPPPP
a7 tangy 	NSRPNPPP
a7 tart 	VQNPMPPP
a7 tataki 	LPPPUPPP
a7 tau 	OKLP[PPP
a7 tawa 	PKPPVPPP
a7 tea 	TNUONPMO
a7 tea ,	NNTPPPPP
a7 teishoku 	PMXPLPPP
a7 teishoku with	PKWPOPPP
a7 telur 	MRMPYOLO
a7 texa 	OOLPVPPP
a7 thali with	OIXPPPPP
a7 them 	UMOPPPPP
a7 thepla 	NVOPLPPP
a7 thick 	MOHP\\PPP
a7 thickened with	OMTPPPPP
a7 thin 	MSJOXRMO
a7 thin with	OWJPOQPP
a7 those 	XPPPPOJP
a7 through 	JNTOPTRO
a7 till 	\\MOOOMMO
a7 tim 	UOOPMPPP
a7 tiramisu 	VOPPLOPP
a7 to 	ZIKPOVMP
a7 to the	]KNNOOOP
a7 toast 	VVJOKQPO
a7 toast ,	VPMPMQQO
a7 toast and	TXNOHPOO
a7 toast with	QYJOMQOP
a7 toasted 	MMKO[RPP
a7 toasted , with	NWMPNQOP
a7 toasted with	PTMPPPPP
a7 toasty 	XSNPMPKP
a7 tofu _	LKNP[PPP
a7 tokyo 	PMMPVPPP
a7 tomato ,	PPRPMPVK
a7 tomato _	PINPZPPP
a7 tomato in	SPTPLOOP
a7 tomato with	OXNPLPPP
a7 tony 	PNLPVPPP
a7 too 	[NJOOPPP
a7 took 	MOOPOPWP
a7 topped with	KXOOOQOO
a7 tortelloni with	PTLPPPPP
a7 touch the	UKNTOPPP
a7 traderjo 	NNOPVPPP
a7 trimmed and	NOXPLPPP
a7 triple 	LNJP]OPP
a7 trout with	OUNPNPPP
a7 tteokbokki 	SLNPSPQP
a7 tteokbokki with	SIUPOPPP
a7 tteokguk with	PJWPOPPP
a7 turkey and	PJPPWPPP
a7 turmeric 	QMUPNPPP
a7 type ,	KOMPYPPP
a7 udon 	VQTPJOMP
a7 uh 	GQOPPZOP
a7 ultra 	JPNPYPPP
a7 um 	ISQPPTPP
a7 uncrustable 	ONXPKPPP
a7 under 	IMXOOWLP
a7 under the	ZMKOPPPP
a7 upon 	JPPPPXOP
a7 usal 	PUNPMTMP
a7 usual 	JVSPOPOP
a7 vada 	NWMPMNTP
a7 vanilla 	PKKOYOQP
a7 vegetable ,	MNMPYOMS
a7 vegetable with	PVKPOPPP
a7 vermicelli 	PILP[PPP
a7 vicky 	OLOPVPPP
a7 vinegar 	NOTPQOPP
a7 waffle 	ZPQOHPNO
a7 walk 	VPPPPPJP
a7 want 	YPLOTHOP
a7 wanted 	ZIPPPMPP
a7 warm 	QRMPPQPP
a7 was 	NQRNNSRN
a7 wasabi 	PKOPUPPP
a7 washed and	NPTPOPPP
a7 watching 	ZNLOPMPP
a7 watching the	VONNOPOP
a7 water _	NLNPXPPP
a7 watermelon 	ROOPRNQP
a7 week 	XOOPOLOP
a7 weighed 	NNVPPNQO
a7 well 	LPRPPPSO
a7 went 	[IOPPNPP
a7 wheat 	OTNPPLSP
a7 while 	VONOOPPP
a7 whipped 	OKLP[PPP
a7 white 	PLKOXPRO
a7 white ,	ORRPMSNP
a7 whole 	SMKOYPNN
a7 wholemeal 	PPLPUPPP
a7 wholemeal ,	LNMP[OPP
a7 wild 	OMOPVPPP
a7 wingstop 	OORPMMVP
a7 without 	DOKcRNPP
a7 without the	JOK]OPPP
a7 wonton in	NNTPPPPP
a7 workout 	NSPPPPPP
a7 worth of	NVNPPPPP
a7 wrap 	WRPPGSOO
a7 wrap with	WMQPNPNP
a7 wrapped in	KMZPOQPP
a7 wu 	OPNPSPPP
a7 y 	LNWOPPPP
a7 yakitori 	POYPIPPP
a7 yanduxian 	UPOPLPPP
a7 yellow 	QLKPYPPP
a7 yen 	WPPPOPLP
a7 yochi with	OTLPNSPP
a7 yogurt with	OXIPQQPP
a7 yoplait 	PTQPKPPP
a7 yorkshire 	MNOPVPPP
a7 zongzi 	PNTPMPPP
a7 两餸饭 	PLZPJPPP
a7 刈包 	PPWPPPKP
a7 剩 the	WQPOPPKN
a7 叉烧饭 	PPUPPNNP
a7 小龙虾 	JVPPPPPP
a7 排骨便当 	QLVPNOPP
a7 炒青菜 	PTOPMRNP
a7 点 	XONOPPLP
a7 烩 	PLOPUPPP
a7 珍珠 	OPUPLPPP
a7 番茄炒蛋 	QTOPLQOP
a7 绿豆汤 	NOVPMPPP
a7 自助餐 	PNRPLWMP
a7 艇仔粥 	PWPPIPPP
a7 花生厚片 	PUPPKPPP
a7 萝卜糕加蛋 	PPPPNVLP
a7 虾滑 	PPRPNMTP
a7 要 	MMOVPPPP
a7 谭仔米线 	NMXPMPPP
a7 豆浆 ¶	VKOPPPPP
a7 走 	INO[PPPP
a7 锅 _	WLNPOPPP
a7 食咗 	JOPPPSUO
a7 鱼香肉丝 	VPKPPPPP
a7 鲜奶茶 	PONTNPPP
a7 黄焖鸡米饭 	OLYPLPPP
a8  #0.002	ULOPQPPP
a8  #0.003	PKRPMOWP
a8  #0.03	WIOPPPQP
a8  #0/0006/10	NPPPPOTP
a8  #01	QSLORMSO
a8  #01size	MSOOQPPP
a8  #02	UNPQNLRO
a8  #03	XRMOOJRO
a8  #04	WOMOPNNQ
a8  #05	QQKOSQQO
a8  #exactg	K[QNOMOO
a8  #exactkg	YJOPNPPP
a8  #exactml	JRUONQQP
a8  #exactoz	RISPQRQP
a8  #unitbag	NLNPXPPP
a8  #unitblock	LOYPLPPP
a8  #unitbottle	NKNPZPPP
a8  #unitcup	LTSPNPPP
a8  #unitglass	MVPPMPPP
a8  #unititem	MULPRORP
a8  #unitpiece	QKNPWOPP
a8  #unitplate	IPWPQPPP
a8  #unitpouch	PLOPUPPP
a8  #unitspoon	MVOPOPPP
a8  #unitteaspoon	OXKPNPPP
a8  #w0half	OVPOMNRP
a8  #w0shared	JTNPTPQP
a8  #w1	VLUOKKVO
a8  #w1size	PVPPJPPP
a8  #w4	\\NPPNKOP
a8  #w5	WOPPPLOP
a8  #x1	KROPPPTP
a8  #x2	ITIP[PPP
a8  5%	JSPPSPPP
a8  a	[QKONNOO
a8  abv	XPKPNPPP
a8  achar	PUKPPNRP
a8  actual	KPPPPVPP
a8  added	IOMR[OOO
a8  after	MWKONPUO
a8  afternoon	SUOPJPNP
a8  ah	HXPPPPPP
a8  aioli	PWLPLPPP
a8  aka	LLMP\\PPP
a8  all	QPMPROKV
a8  almond	IPROOYPO
a8  alpro	PPPPPUKP
a8  am	^MOONKNO
a8  americano	NTKPPOUP
a8  animal	PPOPOUMP
a8  apple	POQOOUNO
a8  applesauce	PULPOQOP
a8  are	ZKNPMPPP
a8  asam	NUPPMPPP
a8  aunitcup	YOMPMPPP
a8  avocado	LNKOMbNO
a8  ayam	NRMPSPPP
a8  b	WOOPOPLP
a8  babybel	HSNPNYPP
a8  bad	ZOPPPINP
a8  badam	MONPTUNP
a8  bag	RLOPLSUO
a8  bagel	INRPWTON
a8  baguette	MKLPZSOP
a8  baje	VPPPPJPP
a8  bake	LVOPPPPP
a8  banana	OJSOL\\PO
a8  banquet	XIPPPPPP
a8  bar	QVKOTLOO
a8  base	MPVPNOPP
a8  batata	OXOPIRPP
a8  batch	PKOPVPPP
a8  batter	OLZPLPPP
a8  battery	TLPPPPPP
a8  beautifully	SPMPPPPP
a8  because	KQOTRPPP
a8  beef	OIWOTNPO
a8  been	HXPPPPPP
a8  beer	TWMPOJOP
a8  before	PRPOPOPP
a8  belly	OKZPMPPP
a8  bento	OJNPWNPT
a8  berry	NTQOOPPO
a8  besan	OOPPPTPP
a8  between	OJVPQOPQ
a8  bhaji	RTOPKPPP
a8  bhindi	UJOPSPPP
a8  bing	JSVPMPPP
a8  biscuit	OONPTMTP
a8  bit	UITPPPPP
a8  bite	KQOPVPPP
a8  bitter	PMYPKPPP
a8  black	JZNPNPPP
a8  blackberry	OWMPLRPP
a8  blanched	PNPPRMSP
a8  blanket	VNPPPLPP
a8  blue	SOOPOVLP
a8  blushing	MNPPPVOP
a8  boiled	OOQPJVSO
a8  bok	PXOPJOQP
a8  bone	KKOPTVPP
a8  boot	UKPPPPPP
a8  bottle	QLOPOPVO
a8  bowl	PLKOUNSS
a8  box	ZJLPSQLO
a8  brain	WIPPPPPP
a8  bread	ORRNROOO
a8  breadstick	TLPPNSPP
a8  break	YHPPPPPP
a8  breakfast	VHOPQSLT
a8  breezer	NPPPPWLP
a8  brew	OWKPPPPP
a8  brioch	OLNPVRPP
a8  brisket	MSKPVPPP
a8  britannia	MOPPPTPP
a8  broth	MN]PJOPO
a8  brought	\\HOPMPPP
a8  brunch	VNMPOPPP
a8  bry	NVLPOPPP
a8  buck	XNOPNONO
a8  buffalo	TOMPOSNP
a8  bun	NLROURNO
a8  burger	FRQOXQOO
a8  burned	XNOPOMSM
a8  burnt	TOOPOPPP
a8  butter	NXTNKONO
a8  cabbage	QVQOLLPP
a8  cacik	NWNPMPPP
a8  cactus	MYLPOPPP
a8  cake	PRQOVJOO
a8  candle	UKPPPPPP
a8  candy	YKMPRMPP
a8  caramel	JMNPYNTP
a8  carrot	RPUOJOQP
a8  cart	XJOPOPPP
a8  case	UNPPPMPP
a8  cashew	LOQPRSOP
a8  casserole	PMOPUNPP
a8  chai	PWKOPOPO
a8  chapati	WHPPOWLP
a8  char	VMOPNPPP
a8  charsiu	QMRPOQPP
a8  cheese	PUPOQLOP
a8  cheesecake	VHPPRPPP
a8  cheonguk	UOPPLPPP
a8  cherry	PPOONTOO
a8  chewed	SMPPPPPP
a8  chicken	ONUNVQKN
a8  chickenjoy	OWPPPJPP
a8  chili	KRUOPOPO
a8  chip	OPRPMSOO
a8  chocolate	JQVOTRKO
a8  chutney	NYPPLOQP
a8  cig	KUPPPPPP
a8  cilantro	WPOPKPPP
a8  class	\\KMOMPPP
a8  clementine	JMPPP[PP
a8  clif	MOPPPUPP
a8  club	MLOPWTNP
a8  cm	KPOPSNWP
a8  coat	TRNOPOOP
a8  coated	MMUPVONO
a8  cob	OTNPMJXP
a8  cocoa	LMVPQPPP
a8  coconut	HUTOPOPP
a8  code	SMPPPPPP
a8  coffee	N[NOOLOO
a8  cola	OSUOKOOO
a8  cold	WJROPNPP
a8  combo	HVPPVOLP
a8  con	NZPPIOPP
a8  cone	KUNPPPRP
a8  congee	HVNPUPPP
a8  cooked	PMOPRLVQ
a8  cooky	JXLPUKSP
a8  corn	JUPQOULP
a8  couch	XPOPPKOP
a8  counter	WJPPPPPP
a8  course	WPPPPJPP
a8  couscous	MZNPNMRP
a8  covered	PKVPPPPP
a8  cow	NWMPNPPP
a8  crab	KQVONROO
a8  cracker	IUNOSSPO
a8  crayfish	IMPPRYPP
a8  cream	LUQSNMOO
a8  creamy	NVNPSLPP
a8  creme	JPOPRUPP
a8  crisp	PPMOOWOO
a8  crispy	TQRPNLOP
a8  crumpet	MQPPPTPP
a8  crust	GVTOWLMO
a8  cured	POVPKPPP
a8  curry	NVMOROOO
a8  cutlet	OOYPJPPP
a8  dabao	PMPPSPPP
a8  dahi	QQNPSJTP
a8  daikon	NVUPIOPP
a8  dan	NYKPNPPP
a8  dark	NUOPOSMP
a8  day	WQNOTJMO
a8  decadent	KPPPPVPP
a8  dessert	NJMPZSPN
a8  different	WOPPPKPP
a8  dinner	\\HNPPOPO
a8  dip	TRJPRPPP
a8  dipped	LOXPQNNP
a8  dipping	OZHPOPPP
a8  dirty	HWPPPRPP
a8  doesnt	UKPPPPPP
a8  dollar	PUPPPOMP
a8  donne	LPPPPMWP
a8  double	MLMTSPPS
a8  down	WOPPQLMP
a8  dpo	XOPPPMLP
a8  dragonfruit	MOOPOYNP
a8  dressed	UKQPOPPP
a8  dressing	NMPQVPPP
a8  dried	JTQPOSPP
a8  drink	JSOOXOOO
a8  drumstick	NNNPURPP
a8  dry	INNOXPTO
a8  duck	OIYPNROP
a8  dumpling	MWMPOROO
a8  dusted	VJPPPPPP
a8  each	ROOOONUP
a8  eating	\\IMPOPPP
a8  edamame	QRQPJQQP
a8  egg	LVTNORMN
a8  elaichi	VPPPPJPP
a8  energy	ZHNPQMQR
a8  episode	ZPPPPHPP
a8  espresso	LHUPRVPP
a8  euro	WPPPPLNP
a8  evening	RNOPRRNN
a8  everything	HRPPXQNP
a8  extra	PLQQSRMP
a8  eye	TJOPTPPP
a8  f	WNPPPLPP
a8  fajita	KQPPSPPP
a8  fast	LSPPPQPP
a8  fastfood	UMPPPNPP
a8  fat	KORTPMSP
a8  feast	UPOPQKPP
a8  fen	MOZPMNNP
a8  feta	MMSPTOQP
a8  fig	RSOPMPOP
a8  filled	ERTOVNQO
a8  filling	NKUPSPPP
a8  firm	JTSPPPPP
a8  flavored	NKUPSPPP
a8  flight	VLPPPOPP
a8  floss	NUKPRPPP
a8  flour	HQROSUNO
a8  fluffy	JOPPPWPP
a8  food	NURPLPPP
a8  for	QQONTNOP
a8  frappuccino	MLPPWPPP
a8  free	KWMPLUPP
a8  fried	RSKOOTNO
a8  frijole	UPNPMPPP
a8  frozen	KOMOUWNO
a8  fry	RUOPMPNO
a8  fudge	ONSPQPPP
a8  full	KVSPOKSO
a8  fungus	OOWPKPPP
a8  garden	VMMPOSNP
a8  garlic	SUMOORLP
a8  gave	TORPMNPP
a8  ghee	QPPPNROP
a8  gin	JRPPQTPP
a8  ginger	ONRPNTPP
a8  gingerbread	MSPPPPPP
a8  go	HNOPXVMP
a8  going	QMVPLPPP
a8  gomen	N[NPIPPP
a8  good	KPPPOSSP
a8  goreng	MYMPMPPP
a8  got	YJOPOPPP
a8  gouda	MUOPOPPP
a8  grain	NSMPZJOP
a8  grapefruit	LTPPNROP
a8  gravy	QRUPLNOP
a8  greek	TIPPTQOP
a8  green	OVNOPNOP
a8  grilled	THNPRRRP
a8  grit	RPOPPPPP
a8  ground	F[PPQPOO
a8  gs	LMOPN[PO
a8  gum	MYPPPJPP
a8  gym	VNNPNPPP
a8  gyoza	NUJPNXMP
a8  gyul	LPPPPTPP
a8  h	_NPPMINP
a8  had	_PMNKMOO
a8  hair	TLPPPPPP
a8  half	TORPNMOP
a8  halloumi	MSQPORNP
a8  hand	OOOPUPNP
a8  har	MOOPOYNO
a8  hashbrown	JTNPMWPP
a8  haul	XHPPPPPP
a8  have	UJUONOOP
a8  hazelnut	NPOPVNOP
a8  hill	YNKPONPP
a8  hobnob	KPPPPVPP
a8  holding	UPPPPKPP
a8  home	YSOOMKOO
a8  honey	RUQOEVPP
a8  hot	TISOPRPO
a8  hotteok	KPPPPUPP
a8  hour	WTOONMLO
a8  hr	^NPPOJMP
a8  hrs	^NOOOMKO
a8  hummus	SQOPMTLP
a8  hush	MOPPPUOP
a8  i	[ONNMNNO
a8  ice	HL\\POQPP
a8  iced	HUOQUPNO
a8  icing	MJTPVPPP
a8  indian	NWMPOOQP
a8  infused	LTPPPPPP
a8  ingredient	OXPPPIPP
a8  inside	NKXQOPPP
a8  into	PO[OHPOO
a8  ipa	ISOPSRPP
a8  is	ZKLPQOPP
a8  ish	OLPPNQST
a8  island	LTPPPPPP
a8  it	SPMQNORP
a8  italian	LQKPWSOP
a8  item	UQQPKPNP
a8  its	ROTPKPPP
a8  jan	TONPOPPP
a8  je	OPSPLOTO
a8  jerky	PVNPLPPP
a8  k	PPOOOLOX
a8  kacang	OUUPFQOP
a8  kaiser	MOPPNUPP
a8  kale	MXPPKPQP
a8  kangkong	PUPPKPPP
a8  katsu	LMMPUUPP
a8  kcal	SKOPNPVP
a8  kelapa	LTPPPPPP
a8  kimchi	QRPPMPPP
a8  king	PTJPQRPP
a8  km	[OOOPLNO
a8  kong	HYOPORPP
a8  kopi	QPNPPNSP
a8  kuai	ZPOPONKP
a8  kueh	MOPPO[LP
a8  l	UNOPOPPP
a8  la	YFPPTNPP
a8  lamb	OLUPPQPP
a8  lane	[PLPJPPP
a8  large	KQSSNOPP
a8  lassi	OXKPOPPP
a8  later	XONPPPLO
a8  latte	LQPOXOMO
a8  layer	QXOPQJMO
a8  leaf	LPVPOPPP
a8  leek	NRSPNPPP
a8  left	WNOOPKSQ
a8  leftover	[EOPPRPP
a8  lemon	OTRONLRO
a8  lemonade	PVLPOPOP
a8  lettuce	LSVOJQQP
a8  light	SMNPUMPP
a8  like	TQNPQMPP
a8  lindor	JPPPPVPP
a8  lol	TSPPPKOP
a8  loquat	IPPPPXPP
a8  lotus	OKRPQTPP
a8  lowsugar	LTPPQOPP
a8  lunch	WNMPOMOT
a8  mai	ULPPPPPP
a8  maize	IVPPPPPP
a8  mandarin	KPOPOZLP
a8  mango	LVPPNQOP
a8  mantou	MTLPPUNP
a8  mar	MPPPPUNP
a8  marble	OVPPPJPP
a8  marg	HWPPQPPP
a8  margarita	SKOPOUPP
a8  margherita	JNPPTTQO
a8  martini	JZOPOPPP
a8  mary	NXLPOQOP
a8  mash	NVLPPORP
a8  mate	KTOPPRPP
a8  maybe	QMPPPMVO
a8  mayonnaise	QPWOLNPO
a8  mcnugget	OXPPPJPP
a8  me	]NMPKPOP
a8  meal	SPNPVKOP
a8  meat	KSWONNPO
a8  meatball	KOOPUTNP
a8  medium	ZGMSQPPP
a8  medjool	IOPPPXPP
a8  mee	PQRPNPOP
a8  meeting	WOPPPKPP
a8  mein	YJNPOPPP
a8  melaka	PLVPOPPP
a8  melissa	MPPPSPPP
a8  melt	LOUPPPPP
a8  microwave	HVPPPSPP
a8  mid	MSPPPNRP
a8  mikan	MOPPPXLP
a8  milanesa	WOOPKPPP
a8  mile	[LNPOMOP
a8  milo	WMRPNLPP
a8  min	_ROONILO
a8  mince	PNVPNPPP
a8  mini	NPNOUSNO
a8  mint	LVTPMOPP
a8  minute	USNORNKO
a8  miso	MYOPJPQP
a8  mix	JVKPVPPP
a8  ml	WIPPPPPP
a8  mocha	HONPUXOP
a8  moriawase	MVPPNPPP
a8  mozzarella	POQPQRNP
a8  muesli	IXQPNPPP
a8  muffin	MTPPQOOP
a8  multigrain	MOLPXTLO
a8  mushroom	NPXPKQPP
a8  mustard	PUMPQLRP
a8  my	VPOOJOSO
a8  naan	PVIOL[LO
a8  nasi	XFNPSRPP
a8  nd	\\OOPPIOO
a8  ne	TMOPPPPP
a8  needed	XISPMPPP
a8  negroni	JOPPPVPP
a8  net	LPPPPTPP
a8  new	PSOOLSOO
a8  next	WJOPPPPP
a8  night	ZJOPNPPP
a8  nigiri	KRMPQZLP
a8  no	OPPTPMRP
a8  nonfat	LPSPPTOP
a8  noodle	MQXORMNO
a8  nori	NOWPKQOP
a8  not	TNQULONP
a8  nt	UNMPSOOP
a8  nugget	KVNPPTMP
a8  number	UNRPNONP
a8  nut	MTMRWKOP
a8  nutshell	VPPPPKPP
a8  o	SRKPNSPP
a8  oat	HWQOVPLO
a8  oatcake	JSPPPWMP
a8  oatmeal	OMSPWKPP
a8  oclock	]NOOMMMP
a8  ohitashi	PUMPNPPP
a8  old	IOWPPQPP
a8  onigiri	ITLPTUOP
a8  onion	MPVQKROO
a8  only	MNUOPORP
a8  oolong	ROLPSOPP
a8  orange	ISQPOQSP
a8  order	[FPPPPOR
a8  origin	JRPPSPPP
a8  original	HXPPPNRP
a8  other	KNOPYPPP
a8  out	^LLPNNOP
a8  overnight	YJOPPNPP
a8  p	\\NOOOHNR
a8  palm	HTPPPTPP
a8  paloma	KSPPPRPP
a8  palya	PYKPLPPP
a8  pan	I[PPPMPP
a8  panini	RINP[MPP
a8  panino	PIPPWPPP
a8  papaya	PMTPNQPP
a8  paracetamol	UPPPPLPP
a8  parmesan	MWQPLPPP
a8  party	VMOPQRKP
a8  passionfruit	LOUPMTPP
a8  past	\\KPPOLOP
a8  pasta	LQMPWPPP
a8  paste	NM[PKPPP
a8  pattice	JPPPPVPP
a8  patty	LLZPOLTP
a8  pav	PQLPPWMP
a8  pea	STPOQKNO
a8  peach	KRSPNRRP
a8  peanut	OVPMOOPO
a8  pear	HXKPRSPP
a8  pecan	MJVPMYMP
a8  pepper	OPXOLPOO
a8  percik	PVNPLPPP
a8  perfectly	JOOPPYOO
a8  periperi	OOOPNVOP
a8  persimmon	JPPPPXOP
a8  peshwari	PPPPPULP
a8  picked	MPUPOPPP
a8  pickle	STLPOOPP
a8  pickled	QSQPKPPP
a8  pinto	ONNPUQOP
a8  pita	MQSPNVMP
a8  pizza	PMMPWROP
a8  place	YNNPOMPP
a8  plan	YHPPPPPP
a8  planta	SNPPOPPP
a8  plate	NPOPPOOU
a8  please	OPLUOPPP
a8  plum	NYOPJQPP
a8  pm	^NOOQILO
a8  poached	MNRPNWOP
a8  pocket	OLOPWPPP
a8  pod	LLRPRUOP
a8  point	WMOPOOPP
a8  poke	SKOPUNOP
a8  pomegranate	PPSPLMTP
a8  popcorn	MPROSQON
a8  pork	KOUOSSOO
a8  pot	MNMPXROP
a8  potsticker	KSPPPRPP
a8  powder	PNVPOOOO
a8  pre	KPPPPPUP
a8  prep	XKPPMPPP
a8  pressed	NTNPPNRP
a8  pretzel	GMOPR]PO
a8  price	ZJOPPPMP
a8  prosecco	MLPPPXPP
a8  protein	RSNPXNIO
a8  provolone	KQXPLQPP
a8  puerto	KPPPVPPP
a8  puri	MTNPOWKP
a8  purin	ITPPPTPP
a8  purse	MMXPOPPP
a8  quartersugar	PNSPLOUP
a8  quick	TPPPPLPP
a8  quid	ZPPPOJNP
a8  quinoa	XPKPMPPP
a8  raisin	LQQPOTOP
a8  raita	OWKPOPPP
a8  ramen	RTPPPKPP
a8  ranch	MWQPONPP
a8  rasam	OUOPNPPP
a8  rasher	OOPPPNVP
a8  rassa	NPPPTOOP
a8  rather	JPSPNUPP
a8  ravioli	KPMPYPPP
a8  raw	MOLPKR\\O
a8  rd	[MNPOLPP
a8  ready	NMPPPWPN
a8  real	UPPPPLPP
a8  really	WOPPOMOP
a8  red	PQOPOSOP
a8  reese	ONPPNXOO
a8  regret	VPOPLPPP
a8  regular	QKNPWOPP
a8  relish	PUQPKPPP
a8  removed	KOWPPPPP
a8  rice	OTTNNSKN
a8  right	LVPPPNPP
a8  ring	KZMPOPPP
a8  ristretto	LRVPLPPP
a8  rmb	UOOPOPOP
a8  road	XONOLPPP
a8  roasted	NSRPNSLP
a8  roll	NMMO\\KRQ
a8  room	MPTPOPPP
a8  roti	QRLPLZLP
a8  rotli	PPPPOUMP
a8  round	VMNPTLPP
a8  rs	YOOPNONP
a8  rum	SMSPLRPP
a8  run	WMOPNOPP
a8  running	PPVPKPPP
a8  ryvita	NOPPOVOP
a8  saffron	WIPPPPPP
a8  sagu	NUMPPPPP
a8  salad	JUMOVNPP
a8  salt	LNOPYOPP
a8  salted	IQRPVPNP
a8  saltine	MKNOS[NO
a8  sambal	SVMPIPPP
a8  samosa	LRPPOWLP
a8  sandwich	INROZQOO
a8  sat	YNMPMPPP
a8  satsuma	KQNPPXOP
a8  sauce	JUNSWONN
a8  say	YIOPOPPP
a8  scallop	JVPPPPPP
a8  scoop	PUNPJUOO
a8  scratching	PUMPNPPP
a8  sea	MVSPNLPP
a8  season	LWPPPMPP
a8  second	HPPPQTUP
a8  serving	ONPPPTPP
a8  sesame	ORQOOQPO
a8  set	VKNPQMPS
a8  shake	KXLPSPOP
a8  shaped	[GNPQPPP
a8  shell	GN]POPPP
a8  shimeji	PLVPNPPP
a8  shine	NOOPOTQP
a8  shiro	MOOPWOPP
a8  shogayaki	UKPPPPPP
a8  shop	ZNNPMNPP
a8  short	RQNPOTLP
a8  shot	GWWOMPPP
a8  shredded	NSTPJQQP
a8  shrimp	ITVOMPQO
a8  side	KZLPNQMT
a8  single	JQPPSSPP
a8  siumai	IUOPQTOP
a8  sixinch	OOOPTPPP
a8  size	SMOPISVO
a8  sized	UGPPPTPP
a8  sizzling	JPPPPVPP
a8  skinless	LLPPXPPP
a8  skipped	PTLPQMSP
a8  slaw	LSRPQOPP
a8  slice	NUNOOPRP
a8  sliced	PLUPMRPP
a8  smallish	KPPPPNWP
a8  smoothy	GUQPTPOP
a8  snack	UPOPLLPU
a8  snowpea	PVMPMPPP
a8  soaked	VHOPQSOP
a8  soda	ORSOOOOO
a8  softly	IPPPPWPP
a8  some	ZNJOOPPP
a8  sorry	VQPPOPKP
a8  soup	NWNOQONO
a8  soy	KUPONQSO
a8  spam	QNPPRTLP
a8  special	NSRPOOOP
a8  splash	KVPPOPPP
a8  spray	KMLOXQTO
a8  spritz	KUPPPPPP
a8  squash	MRUPNOPP
a8  st	_MMONJOO
a8  star	\`JOPOLMP
a8  steak	LPVOQPOO
a8  step	aHOPOJQO
a8  stick	MYNPMPPP
a8  still	YKNPOPPP
a8  stirfry	PMLPWUMO
a8  stirred	IRTPQPPP
a8  stone	[OOPNLNP
a8  street	VQLOMPPP
a8  strength	NUTPQLMP
a8  strong	XQMPLOOP
a8  stroopwafel	HOPPPYPP
a8  style	UOSPKOPP
a8  sua	PSNPOPPP
a8  sub	SGNPWRPP
a8  sugar	VMUQNPKO
a8  sugarcane	PPPPPJVP
a8  sunny	JPPPPYPP
a8  taco	IQLPYRPP
a8  tahini	OWNPKPPP
a8  taiyaki	MSPPPPPP
a8  tan	MSPPPPPP
a8  tangerine	NPPPOXLP
a8  tart	MPUPMPQP
a8  taugeh	UMMPQPPP
a8  tea	MVNOSOOO
a8  th	YPOOOMNO
a8  than	SPPPMPPP
a8  thi	YRONPKOO
a8  thing	JNTPOPUP
a8  through	UQKPPPPP
a8  to	YSNOMNNN
a8  toast	NVMOPRMO
a8  toasty	OONPXMPP
a8  today	^HNSOMOO
a8  tofu	KUTONOPO
a8  together	SOOPNPMS
a8  tomorrow	ZLOPNONP
a8  too	RVLPOMRP
a8  topping	ISQPPUNP
a8  tortilla	MHYOOYLO
a8  total	TOPPPJPT
a8  tough	\\PPPOFPP
a8  towering	HPPPPXPP
a8  traderjo	KNPPPXPP
a8  train	\\LOONMOP
a8  treasure	NVPPPLPP
a8  treat	VNOPPNOP
a8  triangle	NOOPUPOP
a8  trifle	UTOPPIPP
a8  trip	VNNPNPPP
a8  truth	NVPPPMPP
a8  tub	WQNPOKRN
a8  tuna	SNSPPLPO
a8  turkish	PMOPTPPP
a8  type	LMMP[PPO
a8  ula	HPPPORXP
a8  until	WPLPNPPP
a8  up	VMPOOOOP
a8  valley	JWPPOPPP
a8  vanilla	GSQPUROP
a8  vegetable	MUSONOPO
a8  vermicelli	OTMPQPPP
a8  vibe	QMXPJPPP
a8  wafer	KRTPNRPP
a8  walk	VOOOPMPP
a8  warm	MONPNYPP
a8  was	YSMOMLOO
a8  water	OUUOLOOO
a8  watermelon	RIOPRUPP
a8  week	\\JOOPMOP
a8  weetabix	KMPPPYPP
a8  weetbix	JNPPPXPP
a8  weighing	VPPPPKPP
a8  went	UOOPNOPP
a8  were	XOQPJPOP
a8  wheat	JUVOMQOO
a8  which	HXPPPPPP
a8  white	LNWOOTMO
a8  whole	LONPVRPP
a8  wholemeal	SNLPTPOP
a8  won	_MMOKONO
a8  wonton	KTQPOQPP
a8  wrap	IKPPYRQP
a8  wrapped	MOYPLPPP
a8  y	MPVPNPPP
a8  year	YPOOPKNO
a8  yen	_NNOMNNN
a8  youtiao	MOVPJUOP
a8  yuan	ZLPPPMNP
a8  yukimi	UPPPPKPP
a8  zi	PKMPYPPP
a8  zucchini	OVLPNTNP
a8  天气好冷	PTPPMPPP
a8  红烧肉	SMPPPPPP
a8  腐皮	NOVPMPPP
a8  虾滑	PPUPKPPP
a8  빼고	IONZPPPP
a8  양	NPSPOPPP
a8 ! #02	WKPPNPPP
a8 # #04	VNOPPOOO
a8 ( #03	IMPPPZPP
a8 ( #exactg	LYKORPQP
a8 ( my	VJPPPPPP
a8 ) , #exactg	KMLP^PPP
a8 ) , raw	NPOPVPNP
a8 ) - #exactg	OOUPNPPP
a8 ) at	SNSOMPOO
a8 ) for	OONOVOOO
a8 + #exactg	QTLPOPPP
a8 + a	OPNPXPLP
a8 , #01	UOROONOO
a8 , #02	OWKOROOP
a8 , #exactg	IOMO^OPO
a8 , a	[JTOMMOO
a8 , after	POVPKPPP
a8 , amounting	OPUPLPPP
a8 , and #exactg	POTPMPPP
a8 , and a	QUJQOORO
a8 , and vegetable	OLGP_PPP
a8 , asked	OSUPIPPP
a8 , at	NPTPPPOP
a8 , baby	PPPPKPVP
a8 , bacon	MMYPMPPP
a8 , bean	MOWPNPPP
a8 , boiled	NQWPLOOP
a8 , butter	NNVPNPPP
a8 , cheese	OKKP[PPP
a8 , chicken	UQQPOJPP
a8 , chip	WNPPOOMP
a8 , chocolate	OLNPXPPP
a8 , diet	PNLPWPPP
a8 , dried	NRSPOOPP
a8 , egg	PMROSOOO
a8 , energy	UQNPPOOP
a8 , fat	OOLOXOOO
a8 , fried	RNWPIPPP
a8 , fry	MNUPPPPP
a8 , grilled	PQTOMPPP
a8 , had	UPROMONP
a8 , homemade	PFJPbPPP
a8 , hungover	QOVPJPPP
a8 , i	VNPOLNTO
a8 , it	KQVPOPPP
a8 , kopi	PUKPPPPP
a8 , madewith light	POJPWPPP
a8 , mixed	KNNPYPPP
a8 , mushroom	NUOPOPPP
a8 , no	VNLPTMPO
a8 , not	TOPPMOPP
a8 , oat	OMUPMOSP
a8 , pea	MPTPOPPP
a8 , plain	LQSPNPRP
a8 , pork	NPRPOOQP
a8 , raisin	PPTPLPPP
a8 , restaurant	PNMPVPPP
a8 , rice	RQKPSOQP
a8 , roasted	MSTOLPPP
a8 , salsa	PSOPNPPP
a8 , salt	TJRPPPPP
a8 , skinon	NLLPZPPP
a8 , then #exactg	LVLOTOPO
a8 , too	OPOPNOUP
a8 , turkey	KPVPPPPP
a8 , unsweetened	POLPVPPP
a8 , very	OUNPPPPP
a8 , which	KPKO^NOO
a8 , with cheese	MOJPZPPP
a8 , with gravy	OOMPUPPP
a8 , with my	LPXPMPOP
a8 , with oil	OOKPWPPP
a8 , with tomato	MPLPWPPP
a8 , ¥ #05	PNTPOPPP
a8 - falafel	UKPPPPPP
a8 . #unitcup	KOPPPVPP
a8 . a	\\JOPPPPL
a8 . it	LTPPPPPP
a8 . rice	TMPPPPPP
a8 / #exactml	JOPPPXPP
a8 : #0000	ZMOPOMNP
a8 : #01	WNPPONOP
a8 : #03	UOOPSNLP
a8 : #04	ZQOONLNO
a8 : #exactg	QUPPLNPP
a8 : energy	ZJPPPLPP
a8 ; #exactg	OWJPQPPP
a8 ^ ^	SQOOQEUQ
a8 _ 人	VPPPPPKP
a8 _ 分	NOYPMNNP
a8 _ 剩	WNLPOPPP
a8 _ 奶	MWLPOPPP
a8 _ 奶茶	J[OPMPPP
a8 _ 汤面	JXOPPPPP
a8 _ 点	WLPPPPNP
a8 _ 膳	NPOPONYM
a8 _ 豆浆	OVLPPQOP
a8 _ 锅贴	LSPPPPPP
a8 _ 馄饨汤	OMOPUPPP
a8 _ 鸡汤	NPVPLPPP
a8 and #01	MQMOUOSO
a8 and #02	NUOOQOPO
a8 and #03	PTKPSRNP
a8 and #exactoz	POUPMPPP
a8 and #unitbowl	KRTPLPSP
a8 and #w2a	NYLOOOOP
a8 and a	KWQORNPO
a8 and apple	VLOPPPPP
a8 and asize	NVLPOPRP
a8 and aunithandful	MVNPPPPP
a8 and aunitspoonful	OXJPPPPP
a8 and bacon	NKWPPPPP
a8 and bean	ORTPLPPP
a8 and beef	PKWPOPPP
a8 and boiled	NPQPMOUP
a8 and broccoli	NWQPKPPP
a8 and cafe	PTLPPPPP
a8 and cauliflower	PIYPNPPP
a8 and chive	NJYPPPPP
a8 and coleslaw	OTLPPPPP
a8 and crispy	PLVPNPPP
a8 and didnt	TLPPPPPP
a8 and extra	NVNPPPPP
a8 and feta	OXPPJPPP
a8 and ginger	KOPPVPPP
a8 and gravy	PTRPKPPP
a8 and gruyere	PJWPOPPP
a8 and her	WKOPPPPP
a8 and honey	NWOPLPPP
a8 and i	YLNOQOOP
a8 and lettuce	NLXPOPPP
a8 and mango	NPMPUPPP
a8 and marinara	PVJPPPPP
a8 and marmalade	MUOOOPPP
a8 and meat	PKRPTPPP
a8 and mince	NNVOPPPP
a8 and mirchi	TLPPPPPP
a8 and mushroom	MSUPKPPP
a8 and my	TQPPPPLP
a8 and olive	MROPRPPP
a8 and paneer	MNUPPPPP
a8 and pea	PVRPJPPP
a8 and pork	NNNPWPPP
a8 and potato	MOOPVOPP
a8 and red	RMSPOPPP
a8 and sprout	NMVPPPPP
a8 and stick	VJPPPPPP
a8 and sugar	NRSPMPPP
a8 and teh	OUIPSPPP
a8 and toast	LZKPOPPP
a8 and tomato	JOUOTPPP
a8 and tonic	OSJPUPOP
a8 and vinegar	PJ\\PKPPP
a8 and yogurt	MVKPSPPP
a8 and yuzu	ULOPPPPP
a8 and zucchini	PIXPOPPP
a8 but i	\\INNPOOP
a8 in #unitbasket	VOLPPPPP
a8 in #unittablespoon	XOLPMPPP
a8 in a	UEZONOPP
a8 in almond	WPMPMPPP
a8 in chocolate	TPOPMPPP
a8 in it	SLXMMPPP
a8 in milk	XONPKPPP
a8 in panko	WOKPOPPP
a8 in the afternoon	TOSPNNNP
a8 in the big	VPPPKPPP
a8 in the break	MSPPPPPP
a8 in the oven	ULPPPPPP
a8 in tsukishima	PPKPUPPP
a8 in water	URMPMPPP
a8 in white	UMRPMPPP
a8 madewith #01	KUPPPPPP
a8 of #exactg	XMOPOMPP
a8 of a	ZLOPOMOP
a8 of bean	TLPPPQOP
a8 of black	ONPPPUOP
a8 of broccoli	VPOPPLOP
a8 of cake	^KPPPHOP
a8 of chai	VJPPPQPP
a8 of cheese	LOPPPUPP
a8 of chicken	JOOPPZMP
a8 of chocolate	JMPPPZOP
a8 of cooper	TLPPPQPP
a8 of corn	MPPPPUPP
a8 of crunchy	MLOPPZOO
a8 of earl	NPOPOVOO
a8 of egg	VPPPPKPP
a8 of eggplant	VONPNPPP
a8 of grandma	MNPPPVPP
a8 of halloumi	UPPPPKPP
a8 of her	PLOPOXPP
a8 of his	JMPPPYRP
a8 of humble	WPPPPIPP
a8 of instant	MOPPPUPP
a8 of it	PONONMVR
a8 of lager	POPPPRPP
a8 of laksa	UPPPPKPP
a8 of life	VOPPPKPP
a8 of milk	LMOPN[OP
a8 of oatmeal	MNPPPVPP
a8 of oj	RKOPPTPP
a8 of orange	OIPPPYPP
a8 of parmesan	VJOPNTPP
a8 of peanut	LOPPOWPP
a8 of plain	MMPPOYNP
a8 of prosecco	LOPPPXNP
a8 of protein	VPSPPJNP
a8 of rice	WLNOMWMO
a8 of sake	XHPPPPPP
a8 of salt	XOOPOMOP
a8 of sour	RNOPPSOO
a8 of sourdough	KPPPPXNO
a8 of soy	TKPPPRPP
a8 of spaghetti	GOOPP[PP
a8 of sushi	NOPPPTPO
a8 of tequila	LOPPPVPP
a8 of the crop	VOMPNPPP
a8 of the little	VPOPOONP
a8 of them	FOOOON_O
a8 of tomato	MNOOQ[LO
a8 of tuna	JNPPPYPP
a8 of us	WMPPPMPP
a8 of victoria	NOPPPSPP
a8 of water	ULPPPOPP
a8 on a	NHVPUPPP
a8 on it	UPPPLPPP
a8 on multigrain	ONJPXPQP
a8 on rice	MLYPOPPP
a8 on sourdough	JKTPWPPP
a8 on the cake	XKNPPPPP
a8 on the side	SZHOLPPP
a8 on the train	MTRPNOQO
a8 on toast	IVRPPPPP
a8 on top	RUJPPPPP
a8 or white	PKLPYPPP
a8 so a	UNPPPMPP
a8 so only	LTPPPOPP
a8 the #unititem	XOOPJPPP
a8 the og	MSPPPPPP
a8 the rice	\\GNPPPPP
a8 the toast	UKPPPPPP
a8 the trimming	LPVPNPPP
a8 the whole	XNOPMPOP
a8 the 味噌汁	NXNPKPPP
a8 then a	UTLPMOPO
a8 with #02	MSNPUOPP
a8 with #unitslice	HVMPUOQP
a8 with #unittablespoon	UQLOOPPP
a8 with aloe	MPWPLPPP
a8 with aunitbit	NSTOMPPP
a8 with berry	RQOPSOMP
a8 with chocolate	TNIPUPPP
a8 with condensed	UOUPKPNP
a8 with cream	URMPPONO
a8 with curtido	OOJPXPPP
a8 with fried	OMVOPPPP
a8 with fruit	PMMPWPPP
a8 with jam	ORNPPOTO
a8 with lurpak	LPUPPPPP
a8 with meat	KQOPUPPP
a8 with nutella	MTPPQKSO
a8 with red	MSUPJORP
a8 with sliced	LOOPVPPP
a8 with small	LOWPNPPP
a8 with soda	VNTPHPPP
a8 with white	LROPQPSP
a8 with 珍珠	ONVPPPMP
a8 £ #03	UPPPPLPP
a8 ¶ lunch	PSPPMPPP
a9 #0,02	POXPNPKO
a9 #0.002	ONPPUPOP
a9 #0.02	SOTPMPNP
a9 #0/002/3	PUPPPLPP
a9 #0/02	ITPPOQTP
a9 #01	MTQNQTMM
a9 #01size	NQUPLSNP
a9 #02	RTQMQPMM
a9 #02size	KOWPNQQO
a9 #03	RRNNRSLN
a9 #03size	LORPPTOP
a9 #04	MRQQQMPP
a9 #05	LRMNOWOQ
a9 #exactg	MTUQONPL
a9 #exactl	QPXPHPPP
a9 #exactml	KWNRQOPO
a9 #exactoz	LVLORTNO
a9 #unitcup	LPUOQRON
a9 #unitglass	RMLRPSOP
a9 #unitpack	TONNQMQR
a9 #unitpiece	RULOPONO
a9 #unitpint	RUNPLPPP
a9 #unitplate	QRISPORP
a9 #unitpump	PKKPZPPP
a9 #unitscoop	KMRPTTOP
a9 #unitshot	POLOTROP
a9 #unitslice	NWOOQRMO
a9 #unitspoon	MVNOQPPP
a9 #unitsquare	PNMPZMOP
a9 #unittablespoon	MJSOVQPP
a9 #unitteaspoon	OLMOZQOO
a9 #w0a	OTIPVQNP
a9 #w2	RQNNROSN
a9 #w2size	LPUPOPPP
a9 #x2	QRNOLOVO
a9 100%	LPOPVPPP
a9 2%	PLRPRPPP
a9 50%	MSPPPPPP
a9 ^	USPKUNOL
a9 a	TOPLVOOL
a9 about	RTNOOPPO
a9 acai	QRPOMNSP
a9 added	QUOPNLPP
a9 affogato	QJVPPPPP
a9 after	\\OKNPLMR
a9 afternoon	PKVPOPPP
a9 again	LOXOOPPP
a9 ahi	PLTPPPPP
a9 ahoy	MPPPPPUO
a9 aioli	OLNPYQOP
a9 aiyu	MKXPPPPP
a9 aka	KRNPVPPP
a9 all	YJOOOQOP
a9 almond	RQSONPNO
a9 also	MOKPURSO
a9 am	XQONNJRP
a9 amazake	MONPVPPP
a9 americano	MVMPPPPP
a9 arancini	WROPJPOP
a9 are	XMNOPPPP
a9 around	LRVPLQPP
a9 artichoke	JPUPRPPP
a9 as	XIPOOQPP
a9 asize	WULOMNPO
a9 asparagus	LNNPYPPP
a9 at	YRKNOQMP
a9 au	WSNPMOOO
a9 aunitbag	MMNPYPPO
a9 aunitbowl	PSTOMPNO
a9 aunitcan	TMMOUONO
a9 aunitglass	YOJOPPOP
a9 aunithandful	POMOTROO
a9 aunitpack	OMNPTRPP
a9 aunitpint	XROPLLLT
a9 aunitplate	RLUPNPPP
a9 aunitpot	QMNPUQOP
a9 aunittin	PNVOMPPO
a9 avocado	WMNORMPP
a9 ayam	TNQPRPMO
a9 baby	VRQPMKPP
a9 bacon	OPOPSORN
a9 bailey	NPPPPMMY
a9 bajra	PPOPONUP
a9 ban	RMWPJQPP
a9 banana	VPUOJNOO
a9 bangda	PPPPPLTP
a9 banh	TLVPNMOP
a9 bar	ONKNWPVL
a9 barbecue	VSLPKOQP
a9 barfi	LPSPSPPP
a9 baskinrobbin	LPOPVPPP
a9 batata	MXMPMRPP
a9 batik	VMOPPPPP
a9 battered	NWOPKSNP
a9 beansprout	OPQPLUOP
a9 beef	SOPOSNOO
a9 beehoon	POPPRPPP
a9 beignet	QMSPOPPP
a9 ben	NMNPWPPP
a9 bento	RLOPRTON
a9 between	[KROOMNO
a9 bhaji	SIVOPPOP
a9 big	VLPPPOPP
a9 bindaetteok	TPMPPPPP
a9 bing	OULQOPPP
a9 bircher	PVMPJPTO
a9 birthday	RILPZPOP
a9 biryani	PWKPKPPR
a9 biscuit	OPPOVPMO
a9 bit	SOKOQQOS
a9 black	WKRONPNQ
a9 blackberry	PVMPMPPP
a9 blackened	NUPPMPPP
a9 blended	JNYPQPPP
a9 bloody	XMRPIPPP
a9 blt	PLVPOPPP
a9 blueberry	TOLQPRNP
a9 boba	QLPPSPPP
a9 boiled	UXMOGOSO
a9 boss	TLPPSNPP
a9 bottle	TTPPMKPP
a9 bottled	PLMPWPPP
a9 bowl	NKVPQPQO
a9 brain	]FNPPPPP
a9 bratwurst	SRLPPPPP
a9 bread	VOMOQOPP
a9 brewed	COYOWPOP
a9 bringing	RNOOPQPP
a9 brisket	RIVPOPPP
a9 britannia	OSNPWPKO
a9 broccoli	PLSORRPO
a9 brought	JUOPPSPP
a9 brown	MNKOZOQQ
a9 brunch	LRQNPRPP
a9 buck	JNRPPVPP
a9 budae	OKXPMPOS
a9 built	RLXPJPPP
a9 buldak	OTJPTPPP
a9 bulgur	NYQPIPPP
a9 burger	MNSTOPNS
a9 burgerking	OOPPSPPP
a9 burnt	RRTPKNOP
a9 burrata	PVMPMPPP
a9 bus	WONPOPNP
a9 butter	OOPOUQQM
a9 by	YHPOQQNP
a9 caesar	VPNPLPPP
a9 cafeteria	PJPPVPPP
a9 cai	SIZPHSPP
a9 cake	JPQOUOTN
a9 calamari	NQUOMPPP
a9 came	NPQOMSTN
a9 camembert	WONPMPOP
a9 canned	LTTPNPQO
a9 cap	UNKOSPPP
a9 cappuccino	PMLPXPPP
a9 caramel	NIRPXOPO
a9 carne	OVJPRPPP
a9 cart	MJ[POPOP
a9 cashew	TPKPQPPO
a9 cauliflower	PWMOKQRO
a9 cava	PLTPPPPP
a9 caved	JPPPPVPP
a9 celebrated	JXOPPPPP
a9 cereal	PRLPRPNS
a9 chaat	PIWPQPPP
a9 charsiu	MUQPOPNP
a9 cheesecake	MSOPQPPP
a9 chef	MLMPZPPP
a9 cheng	MM[PLPPP
a9 cheong	OHXPQMUO
a9 cheonggukjang	PVPPKPPP
a9 cherry	MLTONPVO
a9 chia	OMUPNQRO
a9 chili	NQNORQOQ
a9 chilled	WJPPPPPP
a9 chipotle	ONTPPPPO
a9 chocolate	TLLPVOOP
a9 chole	XLONOPPP
a9 chop	LVJOVOPO
a9 chor	UPQPKPPP
a9 chorizo	TNRPNQMO
a9 chose	TLPPPPPP
a9 ci	POFP[PPP
a9 cilantro	MRMPTPPP
a9 citrus	MNOPWPPP
a9 clam	NWPPLQOP
a9 claypot	PGZPOPPP
a9 clear	OKQPTSMP
a9 close	XPPPPJPP
a9 coated	NRLOVPPP
a9 cod	NURPLPOQ
a9 coffee	PMOOWPOO
a9 coke	TPJVNOPO
a9 cold	ZOKOORLO
a9 combo	MNXOOOOP
a9 composed	OJXPPPPP
a9 cone	POUPLPPP
a9 cooked	PPPPSPOO
a9 cooky	PLLOWQRP
a9 cool	WPOPNLPP
a9 corn	SPRNNOPP
a9 cornflake	PWJPOQPP
a9 coronation	PLPPUPPP
a9 cottage	MTLPSORP
a9 cotton	PMNPUPPP
a9 could	XPPPPJPP
a9 couscous	JOVPRRMP
a9 covered	OQNPVMOP
a9 coworker	TOPPPNPP
a9 cracker	NUMOQRNQ
a9 cranberry	JUNOTSMO
a9 cream	RRRONOOO
a9 crisp	OQNOVOOO
a9 crispy	OLPPUUKP
a9 croissant	SPNUOLPP
a9 crouton	PKUPPPPP
a9 crumpet	OUOPNPNQ
a9 cucumber	QRPPMRJS
a9 cup	TMQPMQPP
a9 curry	RJTPQPNQ
a9 custard	RROPOOPP
a9 dad	UNOOOLTO
a9 daikon	LQ]PGRNP
a9 dal	NWPRHQOQ
a9 dan	OOROLNWO
a9 date	XPPOOMNO
a9 de	TMSPKRPP
a9 deal	POKPWPPP
a9 did	ROOPNSPP
a9 didnt	RIK\\OPPP
a9 diet	XLNPTKPP
a9 dig	LNXPNPPP
a9 dip	LSQPMQNU
a9 dippy	PJPPVPPP
a9 dirty	PL[PKOOP
a9 doenjang	PUKPNSPP
a9 dog	VQPONNPN
a9 donkatsu	VPPJPPPP
a9 dont	XOOOOJRO
a9 dou	PRKPNVOP
a9 double	KLVOURNO
a9 doughnut	MTNOOQTN
a9 dr	QLNPUQOP
a9 drained	OZKPNPPP
a9 drank	XIPPPQPP
a9 drink	MPGO]OOQ
a9 drumstick	MRNOWOOP
a9 dry	PPNOTPPO
a9 duck	SSPQHNUO
a9 dumpling	TQJNTPOO
a9 dusted	WPOPKPPP
a9 dying	TPPPPLPP
a9 earl	QSKPSOOP
a9 easy	TSMOKPRP
a9 edamame	ORRPNPPP
a9 eel	VPOPKPPP
a9 egg	PQSMMSPN
a9 else	\\KNOOPNO
a9 empanada	YPNPKOPP
a9 enchilada	ULSPMPPP
a9 energy	aILORKPN
a9 espresso	WOSOLQLO
a9 everyone	YKPPPMPP
a9 exactly	VQMPOLPP
a9 extra	QVOOOONO
a9 fairy	QJVPPPPP
a9 fajita	PLYPLPPP
a9 fan	NNSPRPPP
a9 fat	QOUPKORO
a9 feather	MSPPPPPP
a9 feeling	TRNOPOON
a9 fen	OPUPIPSP
a9 feta	PSNPMROR
a9 fibre	OOOPXPKP
a9 filled	LOROWOPN
a9 fillet	OWPOKPPO
a9 filo	NLXPNPPP
a9 firm	TOXPDQPP
a9 first	VSMOMMRO
a9 flake	SRLPPPOP
a9 flapjack	LPPPPPUP
a9 flat	[RLPKOOP
a9 flight	[NLPPNNO
a9 foam	QLPPSPPP
a9 for	ZMQPMMOO
a9 fresh	PLROWPLO
a9 fritter	NOTPPNRP
a9 from	[HSNRLPN
a9 fryer	MWOPNPOP
a9 fu	OOTPNORP
a9 fudge	VOQPPKPP
a9 fun	PQKPUPPP
a9 gado	UMSPMPPP
a9 gammon	NXRPIPOP
a9 garden	POKOTVNP
a9 gazpacho	VNNPOPPP
a9 gelatin	PMOPTPPP
a9 gelato	POPPOPSO
a9 general	KTNPSPPP
a9 get	ZIOOPPPP
a9 ginger	WPKPPNOQ
a9 glass	NOZPJQPP
a9 gloriously	MUPOPPPP
a9 glutinous	PHZPOPPP
a9 gnocchi	VSNPMOLQ
a9 go	YNMOOPNP
a9 gohan	ORRPMPPP
a9 going	YJOONPPP
a9 golden	MSPPNPRO
a9 goma	PVPPJPPP
a9 got	SJOONVQO
a9 gousto	PNKPWPPP
a9 gow	QRNPOPPP
a9 graham	OMMPWPPP
a9 grain	QKRPNRRP
a9 granola	XQKOMQQM
a9 grated	MPSPMONV
a9 gravy	MVOPPPNR
a9 grilled	UUOPHQNO
a9 gruyere	PUMPNPPP
a9 gu	ONTPOROP
a9 guksu	USHPPPPP
a9 gula	URIPPPPP
a9 gyeran	TUJPMPPP
a9 gyudon	QTKPPPPP
a9 h	LSPPORPP
a9 had	SSNMNROP
a9 haddock	RTOPKPMS
a9 hainanese	PLOPVPPP
a9 hair	YKNPPOPP
a9 half	OKNPXPQO
a9 halloumi	OVQPLPMQ
a9 halo	NNXPKPQP
a9 ham	QOPOUKPQ
a9 hand	JVSONPQP
a9 handed	ULPPPPPP
a9 handful	SQOPKSNP
a9 hard	MNLPSSSP
a9 harissa	OPSPOPPP
a9 hashbrown	ULMPQQPP
a9 have	[KOMOPPP
a9 havent	XMPPPKOP
a9 hazelnut	LVLOUOOO
a9 he	YOPPPIPP
a9 heinz	MNOPVPPP
a9 her	SSMNOPPO
a9 heytea	NKXPTOMP
a9 him	ULPPPPPP
a9 hoe	OQTPONPP
a9 home	PSPOOPOO
a9 homemade	SKSOPPPP
a9 honey	NMQPUPPP
a9 horlick	SMQPPPPP
a9 hot	VRIOTNPN
a9 hotdog	MLTQSPPO
a9 huli	PTPPMPPP
a9 i	HQPMNYVO
a9 iced	RNPORPRN
a9 im	WPOOOLPP
a9 incl	PMUPNPPP
a9 indian	XMPPOMPP
a9 innout	IPZPNPPP
a9 inside	VOQPKPPP
a9 into	UKNOVNOP
a9 is	WKROPMOP
a9 isaac	PNLPWPPP
a9 isnt	VMPPPKSP
a9 italian	LMUPQPOQ
a9 its	TMSORMNO
a9 jacket	W\\JPJOKO
a9 jajangmyeon	PWLPOOPO
a9 jalapeno	OQJPVNRP
a9 jam	OTORMSNO
a9 jambalaya	RMTPOOOP
a9 jeera	UPOPLQQN
a9 jian	RLVPNNPP
a9 jiaozi	PPKPUPPP
a9 jimmyjohn	NLOPWPPP
a9 jue	PPKWNPPP
a9 juicy	VOPPNMPP
a9 just	RKPOPQPR
a9 k	OTMPPQPP
a9 kale	UJSPQNPP
a9 kari	OWOPJPPP
a9 kcal	QPUPKNRO
a9 kefir	RWIPMROP
a9 ketupat	LQOTPPPP
a9 kfc	LOXPNOQP
a9 khachapuri	LOTOPPRO
a9 khong	PKNPWPPP
a9 kidney	OQHPXPPP
a9 killer	NOOPVPNP
a9 kimbap	OUKPRPPP
a9 kinder	NOOPWPMP
a9 king	SQMPPNQP
a9 kitchen	UMOPQPPP
a9 kiwi	UONPMPSP
a9 kolkata	JOXPOPPP
a9 kootu	PPPPPTLP
a9 kopi	MOQOTPPP
a9 korean	MSMPNOVO
a9 kueh	PMTPOPQP
a9 kwayteow	GOQURPSO
a9 labour	VJPPPPPP
a9 lamb	QQTOMNPQ
a9 lapi	UPPPPOMP
a9 lasagna	SSPPOPLP
a9 lassi	PJWPPPPP
a9 last	VOKPOPQP
a9 late	IUSOPPPP
a9 lava	VPPPPJPP
a9 lavender	KMROUSOO
a9 layered	UMOPRONO
a9 lean	RNNPSMSO
a9 leftover	UPNPLSPO
a9 leg	ZNNONKRO
a9 lemak	QQLPRPPP
a9 lemon	RQLQTONO
a9 lettuce	OSQOMPMS
a9 light	NNLOZOQP
a9 like	VMROOONO
a9 lime	RRLOSOOP
a9 liquid	OMLPXPPP
a9 liquor	WPNPLPPP
a9 little	QGQPUTOP
a9 liver	NJZPOQOP
a9 lo	POKPVQPP
a9 loaded	PKXPLPRO
a9 loaf	UQOPQPKP
a9 lobster	KQVPNPPP
a9 loin	PRSPKPPP
a9 loofah	NOXPKPPP
a9 lotus	OMTPQPPP
a9 luckin	NMXOPPOP
a9 lucky	LPNPVPQP
a9 lunch	TQNOMSPM
a9 mac	SSRNJORP
a9 macchiato	OPXPLPON
a9 made	OLXONNSO
a9 maggi	MROPOSQP
a9 maki	RKSPQPPP
a9 malai	VOOPIPRP
a9 margherita	OKUPVPLP
a9 marksandspencer	KNOPYPPP
a9 mash	PHTPTPPP
a9 mashed	MWOONQPP
a9 matcha	TMRPMNTP
a9 mayonnaise	TONRMROP
a9 mcmuffin	SSMNPPPP
a9 meal	OMVRJRPP
a9 meat	NQOORPRO
a9 meatball	MSQONPRO
a9 medium	OQRPQPOO
a9 mee	TQRQGQPP
a9 mei	UPMPNPPP
a9 meiji	KOOP]LNP
a9 melon	OUQPKPPP
a9 melt	KQUPOPPO
a9 meringue	PPTPLORP
a9 mezze	PLUPOPPP
a9 milk	NRSQOONO
a9 milkshake	TMUOLPPP
a9 milo	RLTPTPKO
a9 min	GSOPPSUP
a9 minced	RTTPGPPP
a9 mint	XLRONPOO
a9 mix	NNSPQPPP
a9 mixed	QNYOMNNO
a9 mocha	KQNPUQPP
a9 mom	LOSPTPPP
a9 monster	KQNPVPPP
a9 more	MSMONTRP
a9 morning	KSSOMVMO
a9 mountain	NULPQORP
a9 mozzarella	PSSPMOOP
a9 muffin	OQPOQQOO
a9 mug	NNZPJQPP
a9 mui	PNWPKPPP
a9 muller	PJUPQPPP
a9 multigrain	ORLPQQSO
a9 mushroom	QTJOORPQ
a9 mussel	MQTPMPQP
a9 mustard	UTMOONNO
a9 my	UQOMNQQN
a9 nabeyaki	SLTPNPPP
a9 namul	OPSPNPPP
a9 nando	PMNPVPPP
a9 nasi	SSUOGPOP
a9 nectarine	VRKPNPPP
a9 negitoro	NURPNMOP
a9 nephew	TPPPPLPP
a9 nesquik	PJVPPPPP
a9 ngoh	PRRPMLTP
a9 night	OYLOMNSO
a9 nimbu	SJVPNQNP
a9 no	NQLTQRRM
a9 nondairy	LONPWPPP
a9 nori	WNLPOPPP
a9 not	WONOSMMP
a9 nothing	UONPOPPP
a9 nugget	ORLOOPVO
a9 nut	PUGPVPPO
a9 nutella	TPLPSPMO
a9 oatmeal	PLWPORMO
a9 off	TONOOTNO
a9 oiko	QQTPJPPP
a9 ok	IPPPPPXP
a9 okonomiyaki	ONVPMPOR
a9 okra	QPPQNPMT
a9 olive	RQPOJPUO
a9 one	NOLPUPUN
a9 onigiri	KSRPPPPP
a9 only	IQMPOXUM
a9 oolong	OOWPNOOP
a9 orange	UTROKMNP
a9 ordered	XPPPKNLT
a9 oreo	PNQONPTP
a9 overnight	UMRPKMSP
a9 oxtail	PKUPPPPP
a9 pack	JQVPMPRP
a9 pancetta	PPNPRPPP
a9 pao	ROSPLRMP
a9 parmesan	TSJQNORO
a9 passionfruit	TNMPRPPP
a9 paste	NWNPKOVM
a9 patty	RTOOONOO
a9 peanut	MMPOYQKQ
a9 pear	QKPOVQMO
a9 pearl	MOSQONTN
a9 penyet	RLTPNPPP
a9 peperami	PQOPMTOP
a9 period	TPPPPMPP
a9 personal	POYPIPPP
a9 pick	POVPKQOP
a9 pickled	TTNOJRPP
a9 pigeon	NMMPXPPP
a9 pilau	PPPPPULP
a9 pinot	VLNPOQPP
a9 pistachio	MNVORPNO
a9 pita	LXRPMPOO
a9 pizza	NJRRXRLO
a9 plain	XRJOLRPO
a9 plate	MRVOOONQ
a9 png	TOKPPOSO
a9 poached	OVOOITQO
a9 podi	PVPPHOTP
a9 poh	MXNPNPPP
a9 pongal	NTLPPOSP
a9 pop	ORPPOROO
a9 popeye	PTPPLPPP
a9 poppi	POMPUPPP
a9 pork	PMTNSNNQ
a9 portabello	OKVPPPPP
a9 pot	RRSPMMPP
a9 potato	OUOOPPLS
a9 pounded	POLPVPPP
a9 presentation	TPPPPLPP
a9 pressed	LNSPSQOP
a9 pret	OKNPYPPP
a9 pretzel	PNNOTQOP
a9 pringle	ORKPSPQP
a9 protein	UNROJSOQ
a9 pub	PRNPOPOS
a9 pudding	KWOOROQO
a9 puff	TOJPTPPP
a9 pumpkin	STLOMPRP
a9 purse	NNTPOPPP
a9 quarter	PLJP[OPP
a9 quest	ON[PHPPP
a9 quich	XNMPJOUO
a9 quick	HNTPNPPX
a9 quinoa	QMNTQORO
a9 radish	NPROOMOU
a9 rainbow	PUNPNPPP
a9 raisin	MYRPJQNP
a9 ramen	WOOMPNPP
a9 ramly	NMPPVPPP
a9 ramyeon	SSOOOONP
a9 ran	XJOOPPPP
a9 rava	PTOPNNRP
a9 ravioli	MULPSPPP
a9 raw	LOHOaOOO
a9 really	YMPPPLNP
a9 red	TMROSMOO
a9 relished	UKPPPPPP
a9 rent	QTPPOLPP
a9 rest	UOMOOPPP
a9 restaurant	QULPNMRR
a9 rib	OLVPPRNP
a9 rican	IONP[PPP
a9 ricotta	TTOOJROP
a9 rissole	PWOPLPPP
a9 roasted	OUQPLROO
a9 rock	RKQPSPPP
a9 root	XOOOMOOO
a9 ropa	OYJPOPPP
a9 rose	TMTOKPSO
a9 roti	QQVPHNPS
a9 rotiboy	UOOPMPPP
a9 rotissery	NWNPOPPP
a9 rou	RVNPOKPP
a9 rum	QRLPQNSO
a9 rye	URLONOOQ
a9 saag	PWLPMPPP
a9 saba	JROPUPPP
a9 sabudana	LTNPOMUP
a9 sago	LPXPNOPP
a9 said	WMONPPPP
a9 salad	OLSQROPN
a9 salt	QKKPXQQP
a9 salted	TMMOSPRN
a9 sambal	OVLRKNQQ
a9 sambar	PRPPMQPP
a9 samgyeopsal	LSNPOPVN
a9 san	OMRPRPPP
a9 sandwich	MLXOTPNO
a9 sashimi	RPQNLSPP
a9 sauteed	NVNPLTOP
a9 sava	MPPPTPPP
a9 savoured	XIPPPPPP
a9 scattered	LWNPPPPP
a9 schezwan	RNSPNOLT
a9 schnitzel	UJRPOQOP
a9 scotch	RWLPMNQP
a9 scrambled	RTKPOROP
a9 sea	QKOPYQLP
a9 seafood	OMUPQQNP
a9 season	NPVOMPPP
a9 seat	VPPPPJPP
a9 seaweed	OQNPPSPO
a9 second	PVLPNPPP
a9 semiskimmed	QQLPRPPP
a9 serve	TLKPXPNP
a9 service	TPPJPRPP
a9 serving	ILIOgOMO
a9 sesame	TSPPONNO
a9 set	PKVQOQOP
a9 sev	PNZPHQOP
a9 seveneleven	RKQPTNQP
a9 shabu	PNVPLPPP
a9 shake	PETPTQQO
a9 share	LSPPPMWN
a9 sharp	NPUPMROP
a9 shawarma	SLQPQPPP
a9 she	TMOOORPP
a9 shengjian	PXKPMPPP
a9 shepherd	QPRPKNSP
a9 shihlin	NPPPPPUN
a9 shin	OTJPRRPP
a9 shine	PPPPOMUP
a9 shirasu	OWKPPPPP
a9 shogayaki	PMUPNQPP
a9 shoyu	LMWPOQOP
a9 shredded	UPSPMIUO
a9 simmered	ONQPOONV
a9 sipped	XHPPPPPP
a9 sister	YMPPPNMP
a9 sixinch	NG\\PPPPP
a9 skin	UOQPLPPP
a9 skinless	MONPUPPP
a9 smoothy	RD\\OOQPP
a9 snack	NVPOITOO
a9 snacked	MXNOOPPP
a9 snowpea	MOMPWPPP
a9 soba	MXNOMQPP
a9 soboro	WOOPLPPP
a9 soft	NROPSPOP
a9 soldier	OHZPOPPP
a9 soondae	OORPOPMS
a9 sorbet	NRPPOPUL
a9 souvlaki	UNOPOPPP
a9 soyjoy	KWPPOPPP
a9 special	KSNQSPPO
a9 spooned	MPPPPTPP
a9 sprite	IPVPOPSP
a9 squash	NPMPTPQP
a9 squeezed	JPVPPRPP
a9 squid	TLQOMRTM
a9 ssambap	PWJPPPPP
a9 steak	MSRNQRMQ
a9 steamed	R]JOMMOO
a9 stew	NWLOPPKT
a9 stirfry	QKUOPTNO
a9 store	NOLPOPXP
a9 straight	UPOPOPNP
a9 strawberry	PQRORPNO
a9 string	TTKPPOOP
a9 sua	NTLPQORP
a9 sub	PKTPQPPP
a9 such	WJOPPPPP
a9 sugar	LPLSUPQO
a9 sugarfree	JRMQVOQP
a9 sultana	OXNPONOP
a9 sumo	PUJPVMOP
a9 suntory	PMMPVPPP
a9 sup	OWMPMRNP
a9 surrendered	HPPPPXPP
a9 sushi	SONPROPO
a9 sweet	OOMOVNQQ
a9 swiss	KLTSROQP
a9 syrup	QPOQNPJW
a9 taco	OKROUNSO
a9 taking	XOPPPIPP
a9 tall	MMUPQPPP
a9 tau	ORSPJQRP
a9 tea	NMRRQPPP
a9 tempeh	NSRPNPPP
a9 teochew	MZJPPPPP
a9 tequila	NNKPZPPP
a9 tesco	OOOPWNMP
a9 test	VJPPPPPP
a9 th	JVPPPQPP
a9 thai	UMLPRPRO
a9 thali	QKUPPPPP
a9 than	YJPPPPNP
a9 that	VKVNMOPO
a9 there	ITRNPSOP
a9 thin	OWIOTPPP
a9 thing	XNNPPLRO
a9 through	MQOPPTPP
a9 time	IQOPORVP
a9 tkg	PGYPPPPP
a9 to	[KNQOMPO
a9 toad	URMPMPPP
a9 today	PPNPPTOP
a9 tofu	PSROMPOP
a9 tonic	PJWPQNOP
a9 tonkatsu	PKXPMPPP
a9 took	IMSXOQPP
a9 toor	PPVPONPM
a9 top	JWLOPRRO
a9 tororo	NLXPNPPP
a9 tortilla	NRMPUOPO
a9 tossed	OMPPVPPP
a9 trout	NRNPRROP
a9 truffle	NNSPPNVN
a9 trust	NPLPWPPP
a9 tuna	SMROOOSO
a9 tzatziki	ONQQPQUJ
a9 um	LSXOLPOO
a9 unwrapped	UKPPPPPP
a9 us	VKPPPOPP
a9 v8	OWPPMNOO
a9 vegetable	VNQNNPOQ
a9 very	YOOOONNO
a9 vibrant	UPLPOPPP
a9 wagamama	SMNPRPPP
a9 wait	MOOPPSRP
a9 walk	TMOPPPPP
a9 wang	VLMPTNPP
a9 warm	QVJPNRPP
a9 was	WKRNNSOO
a9 watching	WPPPPLNP
a9 watermelon	SKROQPPP
a9 we	K\\OOPNOP
a9 wedge	QNRPQPNP
a9 wei	PMUPNPPP
a9 weighed	HSVPPPPP
a9 wheat	PNKPYOPO
a9 wheel	OI\\PKPPP
a9 which	PNVOOOOP
a9 while	WONOOSMN
a9 whiskey	PPUPKQPP
a9 whole	URGORPNR
a9 wing	MWOPOPPO
a9 winter	OMSPRPPP
a9 without	HML]SPPP
a9 wonton	RKSPNQSN
a9 wrapped	MKXOPPPP
a9 yakiniku	LRPPSPPP
a9 yoga	TPPPUJNP
a9 yogurt	PRPPMUKP
a9 you	OOQOVNNO
a9 zaatar	PUKPQPPP
a9 zaru	UPPPPLPP
a9 zero	URKPRNOO
a9 zinger	NPNPUSMP
a9 两餸饭	NMWPNPPP
a9 冬瓜柠檬	NOVNOPPP
a9 咖喱鸡肉饭	VPPJPPPP
a9 回家	ULPPPPPP
a9 妈妈	JVPPPPPP
a9 宫保鸡丁	PWLPMPPP
a9 排骨便当	OPNPPPUN
a9 清汤	TONSMPPP
a9 烧肉	MMOPXPPP
a9 珍奶	POWMNPPP
a9 甜不辣	UKPPPPPP
a9 生椰拿铁	PPKVMPRP
a9 菠萝包	LMOWPPPP
a9 豆浆	NVMOPPPP
a9 锅	LXMPOPPP
a9 鸭肉饭	OUMPOPPP
a9 麻婆豆腐	UKOPOOSP
a9 黄焖鸡米饭	WPPPPPJP
a9 비빔밥	NONVPPPP
b0 absent  chatter	ZOOPIPPP
b0 absent  detail	OQJWOPPP
b0 absent  food()	OPQMTPPP
b0 absent  food-)	LLMO]POO
b0 absent  food3	NNNOVPPP
b0 absent  unknown1	[ONOJPPP
b0 absent and food()	NJN\\NPPP
b0 after  #01	OPPPPXLP
b0 after  #02	SOOPOTMO
b0 after  #unit	LOOPP]LO
b0 after  #w0	LMMOOVWO
b0 after  chatter	XOROJOOO
b0 after  detail	OOURLOOO
b0 after  energy	NNOPPP[K
b0 after  food()	WVMOJOOO
b0 after  food(-	N\\MOLOOO
b0 after  food1	TLTPMPPP
b0 after  food2	TKWOLPOP
b0 after  food3	ZLNPNPOP
b0 after  measure	OPROLL[M
b0 after  measure()	MPNONM\\N
b0 after  unknown1	]MLOLOOO
b0 after  unknown3	VQOQLOOO
b0 after and a	LPPPPVOP
b0 after and food()	NXQOLPOP
b0 after and food(-	OZKONOOO
b0 after colon #exact	OPPPPMUN
b0 after comma detail(-	OXMOOOOO
b0 after comma unknown1	XMOPMPPP
b0 after line food()	O[KONPOO
b0 after line food(-	OWMOOPOO
b0 after stop detail(-	OYMONOOO
b0 after stop food()	OWLPOPPP
b0 after stop food(-	OWMOOPOO
b0 after with detail()	OJZPMPPP
b0 after with food()	NUSOMPOO
b0 after with food(-	PUPPNPPP
b0 after with measure	[OMOONNO
b0 after with unknown3	UWIONOOO
b0 before  #00	MNPPPVPP
b0 before  #04	KXPPPOPP
b0 before  #05	GXPPOSPO
b0 before  #unit	PYPPPHPP
b0 before  #w0	MMPPPVPP
b0 before  #w3	NWPPPLPP
b0 before  chatter	QTPOMOOO
b0 before  chatter()	JTZONNNN
b0 before  chatter(-	NYRNMNNN
b0 before  detail	XTPNKNON
b0 before  detail()	\\PNNMNNN
b0 before  detail(-	LZTNMNNN
b0 before  food()	O\\XMHMMN
b0 before  food(-	N\\VNJNNN
b0 before  food2	UVNOKOOO
b0 before  food3	NXROLOOO
b0 before  measure()	NMPPOYNO
b0 before  measure(-	K[UNMNNN
b0 before  seller	IVTPOOOO
b0 before  seller(-	KZPOOOOO
b0 before  unknown2	SUMONOOO
b0 before  unknown3	QXPNNNOO
b0 before colon #03	LLPPPYPP
b0 before with food()	OIXPPPPP
b0 name  #unit	ONPOORUO
b0 name  #w0	NNROOOTQ
b0 name  #w1	KOQOQRQR
b0 name  #x2	OOPPNPUP
b0 name  a	KOPP\\OLP
b0 name  aunit	LOPPMSVO
b0 name  chatter	POPNXONO
b0 name  chatter--	NNTOWONO
b0 name  detail	QMPPVONO
b0 name  detail()	LRPOWONO
b0 name  detail(-	OPPOVONO
b0 name  detail--	NNROXONO
b0 name  food()	NRNM\\NMN
b0 name  food(-	OONOZONO
b0 name  food-)	LTMM]NLN
b0 name  food--	MTRNUNMN
b0 name  food1	NOOOXONO
b0 name  food2	NPPNYOMO
b0 name  food3	PRNNXOMN
b0 name  measure	NNRNXQNN
b0 name  measure()	SPNOVMOO
b0 name  measure(-	NOPOWONO
b0 name  measure--	OONOXOOO
b0 name  milk(-	OMOOYONO
b0 name  unknown2	TNMOVONO
b0 name  unknown3	PNNQYOMN
b0 name and #02	KNOOMWUO
b0 name and #unit	ONOOOXNO
b0 name and #w0	OOOONTMT
b0 name and #w2	MNOOMUVO
b0 name and chatter(-	OPOOVOOO
b0 name and detail	NUJOVOOO
b0 name and detail()	MUNOTNOO
b0 name and detail(-	OPKOYOOO
b0 name and food()	NYHNWNOO
b0 name and food(-	PXHOVNOO
b0 name and food-)	LVMNYMNN
b0 name and food--	OQOOVOOO
b0 name and food2	MQKO[OOO
b0 name and food3	LOPOWOOO
b0 name and measure(-	OTNPOPPP
b0 name colon #02	RONOMOWO
b0 name colon detail(-	OMXPMPPP
b0 name colon food()	QKROVOOO
b0 name colon food(-	OKTOTPOO
b0 name colon measure	VOSPMNNO
b0 name comma #exact	NOOONWSL
b0 name comma #w2	LNOONTVO
b0 name comma a	WPOPNHUP
b0 name comma detail	NNROVOOO
b0 name comma food()	QULNSOOO
b0 name comma food(-	NYMOOOOO
b0 name comma measure	SMQNSPOO
b0 name comma seller(-	OWOPMPPP
b0 name comma unknown1	PNQOUOOO
b0 name comma unknown2	PMXOMOOO
b0 name comma unknown3	OXPOLOOO
b0 name line #02	WOOOOPMO
b0 name line #exact	OOPPOWLO
b0 name line #unit	UNOPPTLN
b0 name line chatter(-	N[NOMOOO
b0 name line detail(-	O]KOMOOO
b0 name line food()	PXNOLOPP
b0 name line food(-	OcGOKOOO
b0 name line unknown3	STNONOOO
b0 name stop #02	JPPPOZNP
b0 name stop chatter	\`JMOMOOO
b0 name stop detail	RMJOYPPP
b0 name stop unknown2	WNNPNPPP
b0 name stop unknown3	OYMOMOOO
b0 name with #01	OPOPOWNP
b0 name with #02	POMOOZLO
b0 name with #exact	PPOPPWKP
b0 name with #unit	TONOOXKN
b0 name with #w2	OMTPOTOO
b0 name with aunit	QONORUMO
b0 name with chatter(-	PQNOUOOO
b0 name with food()	SQRNSNNN
b0 name with measure	TNSOMSMO
b0 name with unknown3	TQSOLOOO
b0 part  #02	NPOOYMOO
b0 part  #w0	POQOTMPO
b0 part  #w1	YOOONLQO
b0 part  chatter	OOLOZOOO
b0 part  chatter(-	OMWPNPPP
b0 part  detail	RJPQVOOO
b0 part  detail()	ONPPUPPP
b0 part  detail(-	PIUOTPPP
b0 part  food()	NFTM^OOO
b0 part  food(-	OHWOUPOO
b0 part  food-)	MNSNYNNN
b0 part  food--	ONQOUOOO
b0 part  food2	OLPN[OOO
b0 part  food3	LKTOYOOO
b0 part  measure	MOOOZKPR
b0 part  measure(-	PNVPNPPP
b0 part  unknown2	NNOOYPOO
b0 part  unknown3	MLUNWOOO
b0 part and #w0	OPKPPZOO
b0 part and chatter(-	OMVPOPPP
b0 part and detail(-	ONVOOPPP
b0 part and food()	LK\`NNOOO
b0 part and food(-	NK]OLOOO
b0 part and food2	PM[OJPOO
b0 part and food3	LO]OKPOP
b0 part and measure(-	ONVPOPPP
b0 part and unknown3	JJaONPOP
b0 part colon #exact	NPPPPPXJ
b0 part colon food()	OTPPNPPP
b0 part comma #0/00	OOMOORMW
b0 part comma #01	OPMOPXNO
b0 part comma #05	YOMOOOOO
b0 part comma chatter	XOQOLOOO
b0 part comma chatter(-	OMXOOOOO
b0 part comma detail	PQXQIOOO
b0 part comma detail()	MOZONOOO
b0 part comma food()	MLaOKOOO
b0 part comma food(-	PKYOOPPP
b0 part comma food2	JM_OLOOO
b0 part comma food3	NO[PJPPP
b0 part comma measure	OOROKQSR
b0 part comma measure(-	OKXPPOPO
b0 part comma unknown1	]OLOKOOO
b0 part comma unknown3	NIZPOPPP
b0 part line a	IPPPPXOP
b0 part line food()	NQWOMPOO
b0 part line food(-	PJWPOPPP
b0 part stop food()	OZJPMPPP
b0 part stop unknown2	MNXPNPPP
b0 part with chatter	VNROMPPP
b0 part with detail	PNYOLOOO
b0 part with food()	SRVOIOOO
b0 part with food(-	OVQPLPPP
b0 part with measure	MOXPOQNO
b0 talk  #04	UMQONPRO
b0 talk  #05	ULNNONMX
b0 talk  #w5	WNOOONOO
b0 talk  chatter	\\PPUENNN
b0 talk  chatter()	YMNOOOOO
b0 talk  chatter--	TNPPOPPP
b0 talk  detail	WRQQIOOO
b0 talk  detail()	TTPONNOO
b0 talk  detail(-	NTSRLNOO
b0 talk  food()	UUSXCMMN
b0 talk  food(-	SVQRINNO
b0 talk  food-)	\\QPRCOOO
b0 talk  food--	XOPPJPPP
b0 talk  food1	ZMPRKNNO
b0 talk  food2	WROTINNO
b0 talk  food3	SRTQJONO
b0 talk  measure	VPLOKRTN
b0 talk  seller	XMOOOOOO
b0 talk  unknown1	[LTNLNNO
b0 talk  unknown2	[KQRLONO
b0 talk  unknown3	TQPRMONO
b0 talk and #02	XPPPPKOP
b0 talk and #w1	JPPPPWOP
b0 talk and aunit	JPPPPWPP
b0 talk and chatter	XNOOOOOO
b0 talk and detail	UMRPNPPP
b0 talk and food()	[OLNNOOO
b0 talk and food-)	\\LNOMOOO
b0 talk and food2	XMNPNPPP
b0 talk and food3	ZLNPNPPP
b0 talk and unknown3	\\INOOPOO
b0 talk colon #01	XNNONRMO
b0 talk colon #02	WNOONRMO
b0 talk colon #03	XOPPOLOO
b0 talk colon #04	YNOOOOOO
b0 talk colon #05	^NNONONL
b0 talk colon energy	INOONPM\`
b0 talk colon food()	NTQOOPPP
b0 talk colon food(-	OXMOOPPP
b0 talk comma #exact	SOPPOJTQ
b0 talk comma #unit	MOOOOQXM
b0 talk comma aunit	LOPPOWPO
b0 talk comma chatter	\`MJONOOO
b0 talk comma detail	WQKQMPOP
b0 talk comma food()	XMRNNOOO
b0 talk comma food1	XNOPOPOO
b0 talk comma food2	[KNONOOO
b0 talk comma food3	UMNPPPPP
b0 talk comma unknown1	_MNOKONO
b0 talk comma unknown2	[MMOOOOO
b0 talk comma unknown3	\\INOOOOO
b0 talk line food()	M[KOOPPP
b0 talk stop #w0	NOOOOPTQ
b0 talk stop a	FPPPP\\PP
b0 talk stop chatter	WNOOOOOO
b0 talk stop food2	WNNPOOPP
b0 talk stop unknown1	VOOPNPOP
b0 talk stop unknown2	XMNPOOPP
b0 talk stop unknown3	XKNPPOPP
b0 talk with #unit	WOOOOULM
b0 talk with #w1	MPPPOVOP
b0 talk with aunit	TOOOORNO
b0 talk with chatter	YNOONOOO
b0 talk with detail	RKXONOOO
b0 talk with detail()	VKSOOOOO
b0 talk with detail(-	OOVOOOPP
b0 talk with food()	UOXNKONO
b0 talk with food(-	ML]OMOOO
b0 talk with food1	YLPOMPOO
b0 talk with food2	RPXOKOOO
b0 talk with food3	SKWONOOO
b0 talk with measure	TOSOOLRN
b0 talk with measure(-	NMZOOOOO
b0 talk with unknown3	QNUOOOOO
b0 undefined  aunit	OOPPPTPP
b0 undefined  food()	TSNPONPP
b0 whole  chatter	ZNNOLOPO
b0 whole  detail	XNLPOPPP
b0 whole  food1	WOOPMPPO
b0 whole  food3	XKNPOPPP
b0 whole  measure	NPPPOPJZ
b0 whole  measure()	OOOONOKZ
b0 whole  unknown3	XIPPPPPP
b1 absent added	WPPPJPPP
b1 absent extra	\\KNMNPPP
b1 absent iced	LQKYOPPP
b1 absent oil	ONPKXPPP
b1 absent sauce	PMOPUPPP
b1 absent sour	PJNZNPPP
b1 absent 빼고	UOOPNPPP
b1 after #0/001/2	NNPPPVOP
b1 after #01	NOOPPYKP
b1 after #02	WNOOOSLO
b1 after #unititem	MOPPPWOO
b1 after #unitteaspoon	OOPPPMVN
b1 after baked	SNQPOPPP
b1 after bakery	WOLOOPPP
b1 after basil	PKVPPPPP
b1 after biscuit	XMMPOPPP
b1 after boiled	IRYOOPPP
b1 after bone	MMVPPPPP
b1 after bowl	NOOONM]N
b1 after box	OPPPOPTO
b1 after chili	PYJPOPPP
b1 after chip	OUMPOPPP
b1 after cooked	OLXOOPPP
b1 after cooky	RJUPOPPP
b1 after each	VNNPOPPP
b1 after glass	LOOPOPWO
b1 after jar	NOOPPPVO
b1 after macro	SOOPPPPP
b1 after mango	NXLPPPPP
b1 after maple	OKWPPPPP
b1 after multigrain	OOVPMPPP
b1 after no	_KMOKOOO
b1 after noodle	OWKPOPPP
b1 after pickled	PWIPPPPP
b1 after plate	NOOPPMXN
b1 after pork	NJXPOPPP
b1 after raw	PKVPPPPP
b1 after restaurant	XLLOPPPP
b1 after roll	XMNPMPPP
b1 after shrimp	PWJPPPPP
b1 after skinless	OPKWPPPP
b1 after soup	TKRPOPPP
b1 after steamed	RPQONPPP
b1 after strawberry	OWJPPPPP
b1 after teriyaki	PMTPPPPP
b1 after whole	SOVPPPJP
b1 after wholemeal	OTNPOPPP
b1 after wing	XKNPOPPP
b1 after yogurt	OTMPPPPP
b1 after 甜	NUOOPPPP
b1 before #03	HUPPPTPP
b1 before #04	KXPPPOPP
b1 before #05	GXPPOSPO
b1 before #w0half	MMPPPVPP
b1 before #w3	MXPPPLPP
b1 before arugula	PLTPPPPP
b1 before bacon	PXJPPPPP
b1 before bag	MKPPPYPP
b1 before bagel	MZLPNPPP
b1 before baked	I\\MPPPPP
b1 before black	KVRPOPPP
b1 before blob	SNPPPPPP
b1 before boiled	NSRPOPPP
b1 before bottle	OLOPPWOP
b1 before bowl	OMPPOXOO
b1 before braised	LXNPPPPP
b1 before brandy	LUPPPPPP
b1 before breakfast	KUPPPPPP
b1 before brioch	PKVPPPPP
b1 before broccoli	PKVPPPPP
b1 before brown	LYNOOPPP
b1 before buttery	SMPPPPPP
b1 before cake	LVOPPPPP
b1 before can	NJOPP[NO
b1 before charred	WIPPPPPP
b1 before cheese	OVMPOPPP
b1 before chewy	VKPPPPPP
b1 before chicken	OVNPOPPP
b1 before chole	PNSPPPPP
b1 before ciabatta	PUKPPPPP
b1 before cloud	ULOPPPPP
b1 before cocktail	PVKPPPPP
b1 before cooked	G\\NPPPPP
b1 before cooky	MYLPOPPP
b1 before cool	ULOPPPPP
b1 before crackling	TLPPPPPP
b1 before creamy	WLOPOPPP
b1 before crumbly	UMOPOPPP
b1 before cup	MKPPPYPO
b1 before curly	KUPPPPPP
b1 before custard	WLOPPPPP
b1 before date	ORPPPPPP
b1 before deep	WIPPPPPP
b1 before dense	ULPPPPPP
b1 before diet	OWKPPPPP
b1 before doughnut	MVMPPPPP
b1 before dry	LXNPOPPP
b1 before flaky	WJOPPPPP
b1 before fluffy	VLOPPPPP
b1 before french	LWNPOPPP
b1 before from	UKPPPPPP
b1 before frothy	VKPPPPPP
b1 before frozen	GSYPOOPP
b1 before fry	OULPPPPP
b1 before full	UKPPPPPP
b1 before garlic	PVLPOPPP
b1 before glass	MROOOUOO
b1 before golden	XIPPPPPP
b1 before gravy	PWJPPPPP
b1 before green	LXPOOOOO
b1 before grilled	KSSPPPPP
b1 before gs	WJPPOPPP
b1 before hearty	UKPPPPPP
b1 before her	ULPPPPPP
b1 before his	TLPPPPPP
b1 before homemade	F[PPPPPP
b1 before iced	IZNPPPPP
b1 before juicy	VKOPPPPP
b1 before kiwi	J]IPPPPP
b1 before large	PVPPPJPP
b1 before latte	KYNPOPPP
b1 before leftover	TNOPPPPP
b1 before lemon	SIUPPPPP
b1 before luscious	ULPPPPPP
b1 before microwave	JXOPPPPP
b1 before minute	IWPPPPPP
b1 before mixed	MTOPPPPP
b1 before mochi	OHYPPPPP
b1 before more	ZIOPOPPP
b1 before mug	ONPPPSPP
b1 before multigrain	NXMPNPPP
b1 before nest	ULOPPPPP
b1 before no	LTPPPPPP
b1 before nonfat	MVOPOPPP
b1 before nutty	TMPPPPPP
b1 before orange	MVNPOPPP
b1 before oyster	MXKPPPPP
b1 before pack	OIPPPXPP
b1 before packet	OLPPPVPP
b1 before peach	NXLPOPPP
b1 before pepper	YKMPPPPP
b1 before pickle	PUKPPPPP
b1 before pillowy	VLPPPPPP
b1 before plain	JUSPOPPP
b1 before plum	MZIPPPPP
b1 before pod	XIPPOPPP
b1 before rasher	UMNPPPPP
b1 before raw	OUNPOPPP
b1 before ready	LTPPPPPP
b1 before red	JRUPPPPP
b1 before regular	PUOPPMPP
b1 before rich	VMOPPPPP
b1 before ripe	VMNPPPPP
b1 before roasted	MYMPOPPP
b1 before salted	KYMPPPPP
b1 before second	VLOPOPPP
b1 before serving	ONPPPUPP
b1 before silky	WKOPPPPP
b1 before sizzling	VKPPPPPP
b1 before slice	PLPPPUOP
b1 before sliced	NVLPPPPP
b1 before smoky	WKOPPPPP
b1 before soaked	IYOPPPPP
b1 before sour	K\\KPOPPP
b1 before steamed	H[NPOPPP
b1 before steaming	VKPPPPPP
b1 before stewed	MTPPPPPP
b1 before strawberry	OWJPPPPP
b1 before sweetened	JWPPOPPP
b1 before t	WJPPPPPP
b1 before tangy	TMOPPPPP
b1 before tea	LWNPOPPP
b1 before tender	[JMOOOOO
b1 before teriyaki	PVKPPPPP
b1 before toasted	KVPPPPPP
b1 before tofu	OIXPPPPP
b1 before topping	JTTOOPPP
b1 before udon	PLUPPPPP
b1 before velvety	ULPPPPPP
b1 before wafer	NZJPOPPP
b1 before walnut	NXKPOPPP
b1 before warm	TMOPPPPP
b1 before white	NOVPNPPP
b1 before wholemeal	LPWPOOOP
b1 before youtiao	PVKPPPPP
b1 name #exactg	MNNOQQVQ
b1 name #exactml	MOOONVTM
b1 name #unitplate	NOOPOMTS
b1 name #unitportion	OPPPPTQM
b1 name #unitpump	OPXPOLMP
b1 name #unitshot	PPUPPRJP
b1 name #unitstick	OPOPOLXO
b1 name #w0a	OOOPMRWN
b1 name #w0half	MOPNQVUJ
b1 name #w0shared	OOOPNMJ^
b1 name #w0split	OOUPNKLX
b1 name #w2a	MOOPNURO
b1 name #w3	UMNNRQQO
b1 name #x2	OOOPNPUP
b1 name 2%	NUKPSPPP
b1 name across	UPOPMPPP
b1 name added	ONMOYPPP
b1 name after	YMOPLPPP
b1 name agedashi	PTLPPPPP
b1 name air	LXOPOPPP
b1 name aka	YONOLPPP
b1 name aloo	OUOPOPPP
b1 name apple	TSHPQPPP
b1 name applesauce	OULPPPPP
b1 name around	UPPPMPPP
b1 name as	VPNPLPPP
b1 name asize	OKNNJ_SN
b1 name at	SOSPLPPP
b1 name ate	TPPPMPPP
b1 name atta	LMXPPPPP
b1 name aunitbowl	KOOPOQQV
b1 name aunitpot	LPPPOWNP
b1 name aunitside	UPPPPLPP
b1 name aunitspoon	VOOPOOOO
b1 name aussy	VOLPOPPP
b1 name avocado	QTHPTOPP
b1 name bagel	OLNPXPPP
b1 name bagged	NUOPOPPP
b1 name baguette	OKLPZPPP
b1 name bake	MNOOWPPP
b1 name bakewell	POVPKPPP
b1 name ball	ONNOZONO
b1 name bamboo	PVKPOPPP
b1 name bar	KOOP^OKP
b1 name base	WPLPNPPP
b1 name bean	NQNOVOOO
b1 name bed	WOOPOONO
b1 name beef	OLPPVPPP
b1 name beehoon	PJLP[PPP
b1 name before	VPOPLPPP
b1 name bengali	ONNPVPPP
b1 name bernaise	OXMPKPPP
b1 name berry	O[JPNPPP
b1 name bit	SPOPOQNP
b1 name bitter	PMMPVPPP
b1 name blackcurrant	ONOPTPPP
b1 name blanched	NPVPLPPP
b1 name blanket	NNOPWPPP
b1 name blueberry	OURPJPPP
b1 name boiled	PVSPGPPP
b1 name bok	PZHPNPPP
b1 name bolognese	OHMP[PPP
b1 name bottled	OPKPWPPP
b1 name bowl	LLMObLPO
b1 name box	PONP\\OGP
b1 name bread	TJMPUPPP
b1 name breakfast	JONPZPOP
b1 name brewed	UOKPQPPP
b1 name brine	MOVPPPPP
b1 name brisket	OPXPIPPP
b1 name bry	ZLLPOPPP
b1 name built	UPOPMPPP
b1 name butter	MTKOVPOP
b1 name buttered	MWPPLPPP
b1 name cacik	NUOPNPPP
b1 name cake	QJLPZPPP
b1 name calcium	NOLPXPPP
b1 name casserole	PKNPWPPP
b1 name cheese	MOKO]OOO
b1 name chickpea	PPNPTPPP
b1 name chipotle	LOROWOOO
b1 name clementine	UPNPNPPP
b1 name clotted	OXMPMOPP
b1 name club	JPOPWPPP
b1 name cob	MJLObOOO
b1 name cocoa	OMUPOPPP
b1 name combo	LOOPWPPP
b1 name come	SPOPOPPP
b1 name cone	LOMOYPPP
b1 name congee	OGMP^PPP
b1 name consomme	N\\KPLPPP
b1 name cooking	OLLO\\OOO
b1 name cooky	PQLPTPPP
b1 name cracked	UPPPLPPP
b1 name creaming	NNVPOPPP
b1 name creamy	NLQPVPPP
b1 name creme	MPOPUPPP
b1 name crispy	OKNPYPPP
b1 name crumbled	RNTPLPPP
b1 name crunch	LOOPWPPP
b1 name crust	JLRO[POP
b1 name cup	LNNO^MOO
b1 name curtido	MWMPPPPP
b1 name custard	NN\\PHPPP
b1 name dal	TVJPLPPP
b1 name darjeeling	LUOPOPPP
b1 name dessert	MPPPTPPP
b1 name dipped	OOTPNPPP
b1 name dog	JPPPWPPP
b1 name dosa	OLMPXPPP
b1 name dressed	TVKPMPPP
b1 name dressing	TKQNRPPP
b1 name dried	NNQPTPPP
b1 name drink	HOOP[PPP
b1 name drop	OOPPVONP
b1 name dry	OPTPNPPP
b1 name duck	OIRPUPPP
b1 name during	VPOPLPPP
b1 name edamame	OVJPQPPP
b1 name egg	MOQOVOOO
b1 name eggplant	OLXPNPPP
b1 name energy	IPONONYS
b1 name enrobed	VOOPLPPP
b1 name extra	WMNOPOPP
b1 name falafel	OKWPNPPP
b1 name fastfood	OPKPVPPP
b1 name fat	RNLOUPPP
b1 name fillet	NOTPUMMP
b1 name filling	MMOPYPPP
b1 name finger	NMSPUOOO
b1 name fish	NQPPSPPP
b1 name fishball	PUNPNPPP
b1 name flaked	PUNPNPPP
b1 name flavored	KQMPWPPP
b1 name food	JOOPWPPP
b1 name for	VPOPLPPP
b1 name frappuccino	PKOPVPPP
b1 name free	PNNPUPPP
b1 name freshly	YPLPKPPP
b1 name frite	NWNPMPPP
b1 name frm	VONPMPPP
b1 name fruit	ONKPYPPP
b1 name full	TNOPOPPP
b1 name fun	OMNPXPPP
b1 name gao	LOSPRPPP
b1 name ghee	O\\MPIPPP
b1 name gim	PUNPMPPP
b1 name glutenfree	OOLPVPPP
b1 name go	PKNOZOOO
b1 name gomen	MVOPNPPP
b1 name goreng	NMNPWPPP
b1 name grass	PSJPTPPP
b1 name had	VPNPMPPP
b1 name half	NUIPUPOP
b1 name halfsugar	OOUPMPPP
b1 name handful	OOOPMSRP
b1 name harissa	PNSPOPPP
b1 name has	VONPNPPP
b1 name heaped	VPOPNONP
b1 name high	KOMO\\OOO
b1 name homemade	TONPQPPP
b1 name honey	NUHPVPPP
b1 name icecream	NWNPNPPP
b1 name icing	RJSNSPPP
b1 name idli	OKLPZPPP
b1 name inc	UNOPNPPP
b1 name incl	TOOPMPPP
b1 name ingredient	WOLPOPPP
b1 name its	WONPMPPP
b1 name jacket	PHOPYPPP
b1 name jelly	QMJPYPPP
b1 name juice	MHTPWPPP
b1 name just	\\NLPKPPP
b1 name kale	OMZPJPPP
b1 name kesar	POWPKPPP
b1 name khichdi	OLNPWPPP
b1 name kimchi	PYIPOPPP
b1 name kinako	NZOPIPPP
b1 name king	LNNPXPPP
b1 name kiwi	OZLPKPPP
b1 name kraut	NMUPPPPP
b1 name large	MQSPMRNQ
b1 name leaf	OUQPOONO
b1 name leg	JMVPTPOP
b1 name less	MOWPLPPP
b1 name lettuce	PPMPTPPP
b1 name level	MPYPLPNP
b1 name liquid	NPNPUPPP
b1 name lot	NNTPQPPP
b1 name lowsalt	OOIPYPPP
b1 name lowsugar	KNYOPPPP
b1 name lox	OZLPLPPP
b1 name mac	N\\KPLPOP
b1 name mackerel	POUPLPPP
b1 name made	\\OMPJPPP
b1 name marble	MOHP\\PPP
b1 name margherita	PNMPVPPP
b1 name marmalade	OUPPMPPP
b1 name masala	MITPWPPP
b1 name mash	OSIPUPPP
b1 name mashed	MWSPJOPP
b1 name matcha	PIWPPPPP
b1 name mate	KPPPUPPP
b1 name mcdonald	IPPPXPPP
b1 name meal	LNOPXPPP
b1 name meat	MMJO_OOO
b1 name mei	WNMPNPPP
b1 name microwaved	XPMPMPPP
b1 name milk	KTPNZNMN
b1 name milo	OWOPKPPP
b1 name minus	VOOPLPPP
b1 name minute	JOOPYPPP
b1 name mix	KLOP\\POP
b1 name momo	SLSPNPPP
b1 name muffin	THLPYPPP
b1 name near	VONPMPPP
b1 name neat	LPXPLPPP
b1 name no	SMOOWONO
b1 name nondairy	OPKPWPPP
b1 name nut	OGNO^OOO
b1 name oatmeal	PKMPYPPP
b1 name off	^LNPHPPP
b1 name only	TNMPRPOP
b1 name oolong	PVNPLPPP
b1 name oop	TPPPMPPP
b1 name orange	PURPJPPP
b1 name other	MPOPVPPP
b1 name out	TPPPMPPP
b1 name oyster	PSTPJPPP
b1 name packed	NPVPMPPP
b1 name packet	NOOPLOYP
b1 name pan	KMQPXPPP
b1 name pancake	SLMPUPPP
b1 name papaya	PTQPKPPP
b1 name pasta	QINPXPPP
b1 name pav	OGNP\\PPP
b1 name peda	PMWPKPPP
b1 name peel	KPSPSPPP
b1 name pepper	QRNPQPPP
b1 name piccalilli	PSNPPPPP
b1 name pie	MLRPVPPP
b1 name pinto	PUOPKPPP
b1 name pizza	OIMP]PPP
b1 name plain	VOPPLPPP
b1 name plant	OOMOXOOO
b1 name plate	QONPaLFO
b1 name poached	NQVPMPPP
b1 name pod	IPOPYPPP
b1 name pomegranate	OXMPLPPP
b1 name pork	OHVPUPPP
b1 name pot	NOPOZOLO
b1 name pounded	WSLPKPPP
b1 name promite	PTOPMPPP
b1 name prosciutto	PMXPLPPP
b1 name protein	LROPUPPP
b1 name purple	PXMPLPPP
b1 name quartersugar	MOXPLPPP
b1 name ramen	OFNP]PPP
b1 name ranch	OQLPSPPP
b1 name reduced	SPPPMPPP
b1 name refresher	PNPPSPPP
b1 name regular	MNVPLQRP
b1 name restaurant	UOKPQPPP
b1 name rigatoni	PHOPYPPP
b1 name ring	OPPPUONP
b1 name rioja	PMPPTPPP
b1 name roll	LLSPVPOP
b1 name romaine	VNSPJPPP
b1 name rose	POXPIPPP
b1 name s	VNPPNPPP
b1 name sago	MNOPVPPP
b1 name sauerkraut	NWMPOPPP
b1 name sayur	PVNPMPPP
b1 name scallion	OONPUPPP
b1 name schiacciata	NOPPTPPP
b1 name scooped	QOVPKPPP
b1 name seasoning	OLKPYPPP
b1 name seed	LNTPSPPP
b1 name set	LNOPWPPP
b1 name seveneleven	WOOPMPOP
b1 name shot	OPOPXNMP
b1 name simmered	WOOPLPPP
b1 name sixinch	OOOPPMWP
b1 name skin	LNVPQPPP
b1 name skinless	MOPTQPPP
b1 name skinon	MOLSTPPP
b1 name skipped	UOOPLPPP
b1 name slaw	PSLPQPPP
b1 name sliced	SQUOIOPP
b1 name slit	NPTPOPPP
b1 name slow	ZNMPMPPP
b1 name small	ORPOJRTP
b1 name smashed	OUPPLPPP
b1 name smoothy	OJNPYPPP
b1 name soaked	POUPLPPP
b1 name soda	OOUPNPPP
b1 name sofrito	NNTPPPPP
b1 name soft	QHZPOPPP
b1 name some	UNPPNPPP
b1 name somen	PJWPOPPP
b1 name sotong	POUPMPPP
b1 name soup	SKRQPPPP
b1 name special	KONPZPOP
b1 name splash	PPOPNWMP
b1 name square	OOOPUPNP
b1 name still	VPMPMPPP
b1 name strip	XOMPQNNO
b1 name stuffed	SOKPTPPP
b1 name style	MPOPTPPP
b1 name sugar	NQOOSPPP
b1 name sushi	PKNPXPPP
b1 name syrup	NNLPYPPP
b1 name tabouli	PUOPLPPP
b1 name tall	NPOPMRTP
b1 name tandoori	MNWPNPPP
b1 name tart	MONPWPPP
b1 name tasty	OWOPLPPP
b1 name that	[PKPLPPP
b1 name thi	YOOPIPPP
b1 name thick	WNLPTNMP
b1 name thigh	NMMOZPOP
b1 name thin	NOOPXONO
b1 name tiny	VPNPMOPP
b1 name toasted	RNTPMPPP
b1 name tonic	OKRPVPPP
b1 name torn	NOXPKPPP
b1 name trimmed	OPUPLPPP
b1 name type	KPPPVPPP
b1 name udon	PKNPWPPP
b1 name uncooked	OPTPNPPP
b1 name under	TOPPMPPP
b1 name up	KONPXPPP
b1 name usual	WONPNPPP
b1 name valley	NOOPTPPP
b1 name vegan	OQKPVPPP
b1 name vegetable	SMJPVPPP
b1 name vermicelli	PHQPXPPP
b1 name very	WPLPNPPP
b1 name waffle	PHNP[PPP
b1 name which	VPOPLPPP
b1 name whipped	NXKOQOOP
b1 name white	LQNOWOOO
b1 name yogurt	ORIPWPPP
b1 name トール	TPOPNPPP
b1 name 奶	LNOOXPPP
b1 name 干	MNUPPPPP
b1 name 斋啡	LUOPOPPP
b1 name 烫青菜	PUMPNPPP
b1 name 走葱	MOOWNPPP
b1 name 里	UOOPMPPP
b1 part #02	NNMOVQMR
b1 part #04	^MONNNMN
b1 part #05	ROUOOOOO
b1 part #exactg	RPOPNNQS
b1 part #unitladle	PPPPPNUN
b1 part #unitpiece	OPOPPOKY
b1 part #unitsquare	PPPPPPTM
b1 part #w0shared	OPOPPNOV
b1 part #w1	YONONMQO
b1 part almond	PJVPPPPP
b1 part american	ONWPMPPP
b1 part anchovy	OLWPNPPP
b1 part artichoke	JN\\PMPPP
b1 part arugula	PTMPOPPP
b1 part at	YOIPOPPP
b1 part bacon	OKYPMPPP
b1 part baked	WPKPOPPP
b1 part balsamic	PNVPLPPP
b1 part bamboo	NMYPLPPP
b1 part banana	OJVPSPPP
b1 part base	KOOPWPPP
b1 part batter	TMLPSPPP
b1 part bechamel	PNWPKPPP
b1 part between	WPOPKPPP
b1 part bit	MPNOYOOO
b1 part black	OI]PMPPP
b1 part bok	PKVPOPPP
b1 part butter	ORVPIPPP
b1 part celery	PLXPLPPP
b1 part cheddar	PNWPKPPP
b1 part chicken	PNLPWPPP
b1 part chip	OMUPPPPP
b1 part chipotle	OLYONPOO
b1 part chorizo	OJYPOPPP
b1 part chutney	PNZPIPPP
b1 part coated	WOLPOPPP
b1 part coconut	OMZPKPPP
b1 part compote	OPMPUPPP
b1 part cooked	VONPMPPP
b1 part crazy	LNZPNPPP
b1 part cream	OOTPOPPP
b1 part creme	OMTPPPPP
b1 part crispy	ONUPOPPP
b1 part custard	OTKPQPPP
b1 part cut	IPSPTPPP
b1 part drained	NOYPJPPP
b1 part dried	NPXPKPPP
b1 part fen	NPMPVPPP
b1 part fishball	PLWPMPPP
b1 part fishcake	ONVPNPPP
b1 part flake	PPJPWPPP
b1 part flavored	RPLOTPPP
b1 part frozen	MPPPUPPP
b1 part fruit	NOUPNPPP
b1 part garlic	PLSPRPPP
b1 part ginger	ONUPOPPP
b1 part gobo	OOVPMPPP
b1 part goji	PPUPLPPP
b1 part granola	PMUPNPPP
b1 part grape	PLXPMPPP
b1 part grated	KK^ONPPP
b1 part guacamole	POXPJPPP
b1 part ham	POUPMPPP
b1 part honey	OSTPJPPP
b1 part hot	LMYOPPPP
b1 part iced	MPTWHPPP
b1 part inside	[NNPJPPP
b1 part into	IPOPYPPP
b1 part latte	PULPPPPP
b1 part leftover	TPLPPPPP
b1 part lettuce	OL^PIPPP
b1 part light	LNXPOPPP
b1 part long	NMWPOPPP
b1 part lotus	PMXPKPPP
b1 part m	UOPPLPPP
b1 part mince	ONPPSPPP
b1 part minced	NNWONPPP
b1 part mix	KPNPXPPP
b1 part mixed	YPKPNPPP
b1 part negi	OOUPMPPP
b1 part no	fMJOIOOO
b1 part nori	PNVPLPPP
b1 part noryangjin	UPMPNPPP
b1 part nut	POWPKPPP
b1 part oil	OQLPUPPP
b1 part old	JORPVPPP
b1 part onion	ONWPMPPP
b1 part parmesan	PQTPLPPP
b1 part paste	OPMPUPPP
b1 part patty	TPJPRPPP
b1 part pepper	OMSPSPPP
b1 part perilla	ONVPNPPP
b1 part pesto	PNVPLPPP
b1 part pickle	PTPPLPPP
b1 part pickled	OJWPOPPP
b1 part piece	NPOPVPOO
b1 part pineapple	OL[PJPPP
b1 part pita	ONWPLPPP
b1 part pork	OPKPWPPP
b1 part pot	OPMPMSTO
b1 part powder	MOJP[PPP
b1 part quinoa	PNXPKPPP
b1 part remoulade	NOXPLPPP
b1 part removed	MPPPSPPP
b1 part rice	PTMOPPPP
b1 part rinsed	OPUPMPPP
b1 part roll	NPKPWPPP
b1 part rutabaga	ONXPLPPP
b1 part salad	PGRPXPPP
b1 part salted	LLZOOPPP
b1 part sauce	SLGP[PPP
b1 part scallion	PLYPLPPP
b1 part seaweed	PLWPMPPP
b1 part seed	OPKPXPPP
b1 part shallot	OOVPMPPP
b1 part shell	MPOPUPPP
b1 part shungiku	ONUPNPPP
b1 part side	XPOPPLNO
b1 part skin	LOLPYPPP
b1 part skinless	OPLUPPPP
b1 part skinon	OPUPLPPP
b1 part slice	PPOPVNOP
b1 part small	NOMONQPY
b1 part soup	UNHPUPPP
b1 part spinach	OMYPLPPP
b1 part steamed	KL^OMPPP
b1 part strawberry	OL\\PIPPP
b1 part strip	OONPYONO
b1 part style	KPOPWPPP
b1 part sugar	OMQOUPPP
b1 part sushi	PNVPMPPP
b1 part sweet	LMYOROOO
b1 part tabouli	POVPLPPP
b1 part tartare	MNWPNPPP
b1 part tau	PLXPNPPP
b1 part thick	MOZPMOOO
b1 part thigh	PPRPNPPP
b1 part thin	NOYPLPOO
b1 part tomato	OMXONPPP
b1 part topped	ZOJPNPPP
b1 part topping	NOLOXPPP
b1 part tteok	POVPKPPP
b1 part udon	POTPMPPP
b1 part vegetable	PNVPMPPP
b1 part vermicelli	POWPJPPP
b1 part whipped	ONVPNPPP
b1 part whole	ONXOJRRN
b1 part wild	OKXPOPPP
b1 part without	XONPKPPP
b1 part y	VPLPOPPP
b1 part yellow	NMWPOPPP
b1 part yogurt	PMVPNPPP
b1 part 分	OOLPWPPP
b1 talk #01	[MNNNNQP
b1 talk #03	\\LNNNOQO
b1 talk #04	_LONMOON
b1 talk #05	[KNNNMMW
b1 talk #unitglass	KOPPPYOO
b1 talk #unitportion	RPPPPNMS
b1 talk #unitscoop	LOOPPWQM
b1 talk #unitserving	MMPPPUVL
b1 talk #unittablespoon	OPPPPWKP
b1 talk #w0quarter	XOPPPMMO
b1 talk #w0shared	LPPPPXNN
b1 talk #w0split	JOOPPVNS
b1 talk #w0three	UPOPPMVK
b1 talk #w5	VNOOOROO
b1 talk a	PNOONWRO
b1 talk added	KPPWOPPP
b1 talk almond	KUQPOPPP
b1 talk arugula	ONTOPPPP
b1 talk aunitbit	UPPPPPMO
b1 talk aunitbox	UPOPPQMO
b1 talk aunitpinch	YPPPPGPP
b1 talk aunitslice	LOOOPTTO
b1 talk aunitsquare	LPPPPUPP
b1 talk aunitstick	UPPPPLPO
b1 talk avocado	MVQOMPPP
b1 talk banana	UOLPPPPP
b1 talk bar	[ONPKOOP
b1 talk beef	OPUONPPP
b1 talk big	UKNPOOUO
b1 talk black	NVMPOOPP
b1 talk bone	MQNUPPPP
b1 talk bowl	QMOOMWRO
b1 talk bread	UKTPLPPP
b1 talk breakfast	RUOOMOPP
b1 talk buffalo	OMWPOPPP
b1 talk bun	LQMZNPPP
b1 talk butter	UPKTNOOO
b1 talk cabbage	TGVPOPPP
b1 talk chai	LWMPPPPP
b1 talk cheese	NMSVNOOO
b1 talk chinese	XPIPPPPP
b1 talk cold	ZLNPNPPP
b1 talk cooky	UPOMOPPP
b1 talk crisp	VQOOOOOO
b1 talk crust	IPOYPPPP
b1 talk dal	HTVOOPPP
b1 talk date	ZKNOOPPP
b1 talk deli	WPKPOPPP
b1 talk dressing	KOVQOPPP
b1 talk drink	QPORNPPP
b1 talk dry	OYKOOPPP
b1 talk dumpling	PLPUPPPP
b1 talk eel	LPTPPPPP
b1 talk egg	UMSPNOOO
b1 talk eggnog	LUPPPPPP
b1 talk energy	UMOOOMPU
b1 talk espresso	STJOPPPP
b1 talk extra	ZOJPOPPP
b1 talk fat	PNPVMPPP
b1 talk free	[INOOPPP
b1 talk french	VJPPPPPP
b1 talk fried	QNRRNPOP
b1 talk frijole	LPUPPPPP
b1 talk fruit	ZJOONPPP
b1 talk garlic	UMSMPPPP
b1 talk ghee	OMTQPPPP
b1 talk goat	NNXONPPP
b1 talk green	ZPLONOOO
b1 talk grilled	KYNPOPPP
b1 talk hollandaise	LNWOPPPP
b1 talk hot	XNOOMPPP
b1 talk hour	VNNOOPPP
b1 talk instant	JYNPPPPP
b1 talk into	VPLOOPPP
b1 talk item	KOPPPUQP
b1 talk jalapeno	NOOTPPPP
b1 talk jam	ZMLNOPPP
b1 talk jar	WPOPPPKP
b1 talk lane	YNLOMPPP
b1 talk lard	LRQQOPPP
b1 talk large	MPOPPNXO
b1 talk leaf	TSOPMOOP
b1 talk lemon	\\GNPPPPP
b1 talk lentil	MQTOPPPP
b1 talk light	[IMPPPPP
b1 talk lime	VKQPOPPP
b1 talk little	VPOPONNP
b1 talk mango	KWQOOPPP
b1 talk margarita	VLOPOPPP
b1 talk marinara	OWKPPPPP
b1 talk mayonnaise	RLNTPPPP
b1 talk meal	XOOOLPPP
b1 talk meat	TOPPNPPP
b1 talk milk	TMTOMOOP
b1 talk min	aJIOOPOP
b1 talk minestrone	KVPPPPPP
b1 talk muesli	LUOPPPPP
b1 talk mushroom	MNRSPPPP
b1 talk nasi	JYMPPPPP
b1 talk new	LWOPPPOP
b1 talk no	\\NMOLOOO
b1 talk nut	YJOOPPPP
b1 talk oyster	WMMOPPPP
b1 talk p	TNOPPPPP
b1 talk pad	YHOPPPPP
b1 talk panko	OOSPOPPP
b1 talk papaya	IVQPPPPP
b1 talk pea	RPPOPPPP
b1 talk pickle	ZIHVPPPP
b1 talk pie	[IOOOPPP
b1 talk pineapple	JRUPOPPP
b1 talk pita	LNOXOPPP
b1 talk pizza	WIROPPPP
b1 talk plate	SNOOOQQO
b1 talk pork	QQSOMPOP
b1 talk potato	ZKTKNPOP
b1 talk protein	UQNONPOP
b1 talk pumpkin	LPUOPPPP
b1 talk quinoa	MXNOOPPP
b1 talk restaurant	YMOOMOPP
b1 talk risotto	MTPPOPPP
b1 talk rosemary	NSRPNPPP
b1 talk salmon	MTQOPOPP
b1 talk salt	[HNPPPPP
b1 talk sauce	OKUSOPPP
b1 talk scoop	MOPPPPTP
b1 talk scrambled	TSMOONPP
b1 talk sea	VOOOOPPP
b1 talk seabass	MWMPPPPP
b1 talk set	WMOPNPPP
b1 talk shaped	WKOPOPPP
b1 talk shell	MPOUPPPP
b1 talk shepherd	HXPPPPPP
b1 talk skin	LPPUOPPP
b1 talk slice	KPPPOTSP
b1 talk small	MPPPPTLT
b1 talk smoked	LLXPPPPP
b1 talk spicy	LOOWNPPP
b1 talk spinach	QROOOPPP
b1 talk spring	TMMSPPPP
b1 talk st	cHJOMPOP
b1 talk star	XKQONPOP
b1 talk steamed	HYQPOPPP
b1 talk sticky	ONUPPPPP
b1 talk store	\\MNOOONO
b1 talk street	SPOPOPPP
b1 talk strong	WLNPPPPP
b1 talk style	XMOOMPPP
b1 talk sugar	SFQWNPPP
b1 talk tau	OVNOOPPP
b1 talk th	WMOOOPPP
b1 talk thin	VOPPPLPP
b1 talk tin	WPPPOOLP
b1 talk toasty	TMOPPPPP
b1 talk touch	VPPPOLOP
b1 talk tuna	JRXMOPPP
b1 talk up	YONOLPPP
b1 talk vanilla	SORPNPPP
b1 talk vegan	KRTPOPPP
b1 talk vegetable	GSXOOPPP
b1 talk vegetarian	KOVPPPPP
b1 talk wing	XLMOPPPP
b1 talk 油条	JOVQPPPP
b1 talk 要	TPONPPPP
b1 undefined #exactoz	MOPPPTOP
b1 undefined #w0a	LNPPPWPP
b1 undefined bottled	LTPPPPPP
b1 undefined bourke	KUPPPPPP
b1 undefined brandy	UKPPPPPP
b1 undefined broccoli	JVPPPPPP
b1 undefined burrito	LTPPPPPP
b1 undefined cereal	KUPPPPPP
b1 undefined champagne	UKPPPPPP
b1 undefined combo	KVPPPPPP
b1 undefined crispy	JXPPPPPP
b1 undefined curry	KUPPPPPP
b1 undefined dabba	ULPPPPPP
b1 undefined day	TLPPPPPP
b1 undefined dessert	TLPPPPPP
b1 undefined dinner	VKPPPOPP
b1 undefined fish	MSPPPPPP
b1 undefined french	MTPPPOPP
b1 undefined fry	KUPPPPPP
b1 undefined full	JVPPPPPP
b1 undefined girl	UKPPPPPP
b1 undefined grande	NOPPPTPP
b1 undefined ground	KWOPPPPP
b1 undefined gs	JVPPPPPP
b1 undefined herring	KUPPPPPP
b1 undefined italian	LTPPPPPP
b1 undefined juice	LUPPPPPP
b1 undefined kind	LUPPPPPP
b1 undefined leftover	TLPPPPPP
b1 undefined meal	ROPPPOPP
b1 undefined medium	MOPPPUPP
b1 undefined merguez	MSPPPPPP
b1 undefined new	ULPPPPPP
b1 undefined noodle	IWPPPPPP
b1 undefined office	UKPPPPPP
b1 undefined omad	SMPPPPPP
b1 undefined packed	TLPPPPPP
b1 undefined pad	MSPPPPPP
b1 undefined payday	SMPPPPPP
b1 undefined picnic	RNPPPPPP
b1 undefined potato	KUPPPPPP
b1 undefined raw	MUOPPOPP
b1 undefined regular	OMPPPTPP
b1 undefined rice	PRPPPPPP
b1 undefined roasted	JWPPPPPP
b1 undefined sage	TLPPPPPP
b1 undefined sahur	SMPPPPPP
b1 undefined sandwich	LTPPPPPP
b1 undefined sashimi	LTPPPPPP
b1 undefined scooped	MTPPPPPP
b1 undefined short	VKPPPPPP
b1 undefined smoked	MUPPPOPP
b1 undefined soft	MTPPPPPP
b1 undefined soup	KUPPPPPP
b1 undefined sour	ULPPPPPP
b1 undefined steak	KUPPPPPP
b1 undefined subway	MUPPPOPP
b1 undefined sushiro	TLPPPPPP
b1 undefined tomato	LTPPPPPP
b1 undefined uni	RNPPPPPP
b1 undefined vegetarian	LUPPPPPP
b1 undefined warm	IWPPPPPP
b1 undefined yuanyang	PMSPPPPP
b1 undefined 夜	TLPPPPPP
b1 whole #02	ROPPPKUP
b1 whole #exactg	YPPPPIPP
b1 whole #w0half	MNOOOQZN
b1 whole bowl	OOOONOKZ
b1 whole plate	PPPPOPLV
b10 ^ 196doublelemon	OIPVRPPP
b10 ^ almond	HZOPOOPP
b10 ^ applecidervinegar	VJPPPPPP
b10 ^ bakedpotato	MTPPPPPP
b10 ^ banana	D]OPPPPP
b10 ^ blackcoffee	LWOPOPPP
b10 ^ breadandbutter	XIPPPPPP
b10 ^ bun	VKPOPPPP
b10 ^ cappuccino	JWPPPPPP
b10 ^ cookedsalmon	UKPPPPPP
b10 ^ corn	F[OPPPPP
b10 ^ couscous	LVPPOPPP
b10 ^ crackling	TLPPPPPP
b10 ^ custard	WIPPPPPP
b10 ^ cutting	VKPPPPPP
b10 ^ dabba	UKPPPPPP
b10 ^ dahi	WIPPPPPP
b10 ^ factormeal	WIPPPPPP
b10 ^ fish	[GOPPPPP
b10 ^ friedchicken	SMPPPPPP
b10 ^ frozendinner	VJPPPPPP
b10 ^ grape	LVPPPPPP
b10 ^ graypapaya	VJPPPPPP
b10 ^ greekyogurt	KXOPPOPP
b10 ^ halfbaked	WIPPPPPP
b10 ^ jerseymikeregular	WJPPPPPP
b10 ^ lentilsoup	OSOPPPPP
b10 ^ mealprepbox	WJPPPPPP
b10 ^ milk	VMOPPOPP
b10 ^ minestrone	KVPPPPPP
b10 ^ muesli	KWOPPPPP
b10 ^ oat	KZOOONOO
b10 ^ omelette	IXPPPPPP
b10 ^ pear	LUOPPPPP
b10 ^ peasoup	VJPPPPPP
b10 ^ pickybit	UKPPPPPP
b10 ^ pork	KWOPPPPP
b10 ^ proteinbar	JXPPOPPP
b10 ^ rasher	SMPPPPPP
b10 ^ rice	UONPOOPP
b10 ^ riceandgreen	PLWPNPPP
b10 ^ risotto	KUPPPPPP
b10 ^ roastedchicken	NUOPOOPP
b10 ^ roll	ULOPPPPP
b10 ^ rye	UKPPPPPP
b10 ^ sandwich	ORPPPPPP
b10 ^ scone	LTPPPPPP
b10 ^ skyr	KVPPPPPP
b10 ^ smoothy	JXOPPPPP
b10 ^ stirfry	JVPPPPPP
b10 ^ sugar	XIPPPPPP
b10 ^ sushiro	TLPPPPPP
b10 ^ sweetpotato	VKOPPPPP
b10 ^ taromilktea	VLPPNPPP
b10 ^ tea	[FPPPPPP
b10 ^ toasty	PROPPPPP
b10 ^ tomato	VKPPPPPP
b10 ^ tomatosoup	LVOPPPPP
b10 ^ tuna	I\\MPOPPP
b10 ^ wholefoodhotbar	YHPPPPPP
b10 ^ wholemeal	KVPPPOPP
b10 ^ yogurtcoveredraisin	PJUPSPPP
b10 ^ yuanyangiced	PMSPPPPP
b10 americano milk	NUMQPPPP
b10 arancini risottoball	VPPPJPPP
b10 avalakki peanut	PNSPOPPP
b10 avocado bagel	PKPPVPPP
b10 avocado egg	PWMPLPPP
b10 avocado poachedegg	PROPOPPP
b10 avocado ricebowl	PMPPSPPP
b10 avocado salad	PLPPTPPP
b10 bacon cheddar	POOPSPPP
b10 bacon englishmuffin	PUOPMPPP
b10 bagel peanutbutter	PSOPOPPP
b10 bao beef	PWKPNPPP
b10 bao green	PPJPVPPP
b10 bar banana	PUMPOPPP
b10 bar mango	PMUPNPPP
b10 bar orange	PTJPRPPP
b10 bar sugar	TONOPPPP
b10 bean brownrice	PJPPWPPP
b10 bean rice	PTOPMPPP
b10 bean toast	PVNPLPPP
b10 beignet powderedsugar	XKNPOPPP
b10 belly rice	LPPTPPPP
b10 bento hottomotto	WNMPNPPP
b10 bento rice	PKWPNPPP
b10 bento salad	LPPTPPPP
b10 bhurji egg	PLUPPPPP
b10 bhurji pav	PTMPPPPP
b10 bibimbap egg	NPMWOPPP
b10 bibimbap eggrice	POSPNPPP
b10 bibimbap gochujang	PMUPNPPP
b10 bing egg	OTMPPPPP
b10 biryani raita	M\\HPOPPP
b10 blt rasherofbacon	PMRPRPPP
b10 bokkeum rice	PXKPNPPP
b10 bournvita milk	PJVPPPPP
b10 bowl avocado	PMXPLPPP
b10 bowl banana	POTPNPPP
b10 bowl brownrice	OKWPPPPP
b10 bowl chicken	OMOPUPPP
b10 bowl chickenrice	PKZPLPPP
b10 bowl granola	OKXPOPPP
b10 bowl quinoa	NMWPOPPP
b10 bowl rice	ONKTTPPP
b10 bowl tahini	PKWPOPPP
b10 bowl tofu	PNTPNPPP
b10 breakfast mushroomtoast	POTPMPPP
b10 browny icecream	PVOPKPPP
b10 bry cracker	PVOPLPPP
b10 burger batteredcod	PNTPNPPP
b10 burger burgerwiththelot	PNJPYPPP
b10 burger tomato	ULPPPPPP
b10 burrata tomato	PWNPLPPP
b10 burrito carnita	PMVPNPPP
b10 burrito rice	OLXQMPPP
b10 butter banana	OPMPTPPP
b10 butter granola	PVPPJPPP
b10 butter pav	PHVPRPPP
b10 butter toast	MTNPRPPP
b10 cake peanutbutter	TUMMNPPP
b10 candy grape	PMNPUPPP
b10 cashew stirfry	PMPPSPPP
b10 casserole cream	POWPJPPP
b10 celery peanutbutter	PUNPMPPP
b10 cereal milk	OVLPNPPP
b10 chai honey	PTLPPPPP
b10 chai soy	PLVPNPPP
b10 chawal rice	PIXPOPPP
b10 cheerio 2%milk	PTNPNPPP
b10 cheese caper	PYMPJPPP
b10 cheese cheeseontoast	OOLPWPPP
b10 cheese croissant	JMYPQPPP
b10 cheese ham	PUMPNPPP
b10 cheese pineapple	PUNPNPPP
b10 cheese sourdough	ONTPOPPP
b10 cheeseburger fry	NVMQNPPP
b10 chicken avocado	OIRPWPPP
b10 chicken bacon	PKOPVPPP
b10 chicken butterchickenrice	PVPPKPPP
b10 chicken chickenbiscuit	PTPPLPPP
b10 chicken drumstick	PNNPUPPP
b10 chicken eggfriedrice	PYOPHPPP
b10 chicken flatbread	PKPPUPPP
b10 chicken mushroom	PLOPUPPP
b10 chicken potato	PNNPUPPP
b10 chicken roti	PWOPJPPP
b10 chicken sauce	OKNPXPPP
b10 chicken spicyrice	PVNPMPPP
b10 chicken vegetable	PKNPWPPP
b10 chicken waterspinach	PQOPPPPP
b10 chili rice	PXIPNPPP
b10 chip chipandgravy	PTPPMPPP
b10 chip chipandsalsa	PNOPUPPP
b10 chip gravy	PTPPMPPP
b10 chirashi lunchset	UNOPMPPP
b10 chowder oyster	PULPPPPP
b10 cob egg	PVOPLPPP
b10 coffee cream	PVNPLPPP
b10 coffee oatmilk	PVKPOPPP
b10 coffee syrup	PUKPPPPP
b10 congee youtiao	PUKPPPPP
b10 corn butter	OTNPOPPP
b10 corona lime	OXLPMPPP
b10 cracker bry	NVMPPPPP
b10 cream creamtea	PTPPLPPP
b10 croissant jam	OWLPMPPP
b10 crumble custard	NXJRNPPP
b10 cup greentea	PMVPMPPP
b10 curd curdrice	PLOPUPPP
b10 curry brownrice	PULPOPPP
b10 dakgalbi cheese	PUNPMPPP
b10 dal brownrice	PWLPOPPP
b10 dal rice	MUMSOPPP
b10 date peanutbutter	PWJPPPPP
b10 daz greentea	PMPPTPPP
b10 dinosaur icedmilo	PKUPPPPP
b10 don rice	OJXPPPPP
b10 dosa chutney	NWMPOPPP
b10 duck duckrice	PMOPTPPP
b10 dumpling 5star	SNOPPPPP
b10 egg avocado	PSNPPPPP
b10 egg eggandchip	PKPPVPPP
b10 egg milk	PMVPNPPP
b10 egg rye	OWNPLPPP
b10 egg sourdough	OXMPLPPP
b10 egg water	PKUPPPPP
b10 espresso sugar	OVKPOPPP
b10 fajita pepperandonion	PNUPMPPP
b10 familymart matcha	PPVPKPPP
b10 fan rice	OKZOMPPP
b10 fig jam	PLOPUPPP
b10 fish fishandchip	OLPPVPPP
b10 fish papadum	PKVPPPPP
b10 fish rice	POOPRPPP
b10 ga chickennoodle	PMUPNPPP
b10 gammon pineapple	PUMPOPPP
b10 garlic rice	PMPPSPPP
b10 gelato pistachio	PKXPNPPP
b10 goreng taugeh	OLMXPPPP
b10 gozleme lemon	NVMPPPPP
b10 granola greekyogurt	PVKPOPPP
b10 grit water	ONNPUPPP
b10 guksu boiledegg	PVKPOPPP
b10 gumbo rice	PWJMRPPP
b10 gyudon beef	PNXPJPPP
b10 gyudon rawegg	PTLPPPPP
b10 haidilao beef	PPUPLPPP
b10 ham pineapple	PJOPXPPP
b10 hash brownsauce	PXJPNPPP
b10 hash sweetpotato	PMWPMPPP
b10 hobnob tea	OULPPPPP
b10 hole oniongravy	PUOPMPPP
b10 horoyoi peach	PKXPMPPP
b10 icecream saltandstraw	TOOPOPPP
b10 idli potato	OTNPPPPP
b10 idli sambar	OSMPRPPP
b10 jagariko jagarikosalad	PPVPJPPP
b10 jam toast	OLOPVPPP
b10 jerry cookydough	POMPUPPP
b10 ji rice	OVLPOPPP
b10 jjigae ramen	OLXPLPPP
b10 jjigae rice	PVLPOPPP
b10 juice apple	OKVPOPPP
b10 juice carrot	PKUPPPPP
b10 juice cucumber	PMTPOPPP
b10 juice ginger	PNUPMPPP
b10 juice lemon	PNTPOPPP
b10 k milk	PQOPPPPP
b10 kachang jelly	PPVPJPPP
b10 kadhi kadhirice	PUPPKPPP
b10 kalguksu chickennoodle	POTPMPPP
b10 kombucha ginger	PNTPNPPP
b10 kopi kopigao	PPSPMPPP
b10 korma rice	PULPOPPP
b10 lacroix keylimepie	POUPLPPP
b10 latte almondmilk	PLUPOPPP
b10 latte coconutmilk	PJYPOPPP
b10 latte croissant	SSLPMPPP
b10 latte pear	NUNOPPPP
b10 latte soy	PKXPMPPP
b10 latte syrup	NSISSPPP
b10 lemak coconutrice	PLSPQPPP
b10 lemak nasilemakwithchicken	POMPTPPP
b10 macaron oreo	POVPLPPP
b10 mackerel toast	OZNPHPPP
b10 maggi egg	OUMPPPPP
b10 malantou tofu	PMLPWPPP
b10 malatang spinach	PLUPOPPP
b10 mash oniongravy	PJWPPPPP
b10 mcmuffin hashbrown	RSNNOPPP
b10 meal bananaleaf	WNNPNPPP
b10 meal rice	NOVPMPPP
b10 meatball meatball	PKUPPPPP
b10 meatball spaghetti	PVKPOPPP
b10 mee bakchormeesoup	UPOPLPPP
b10 mee gravy	NONTRPPP
b10 mi baguette	PMWPMPPP
b10 mian egg	PJWPPPPP
b10 milk banana	PVNPMPPP
b10 milk cocoa	OPUPKPPP
b10 milk sugar	NQOSOPPP
b10 milkshake whippedcream	PKUPPPPP
b10 milo milk	PYIPNPPP
b10 minestrone bean	NNVOOPPP
b10 misugaru soymilk	PMSPPPPP
b10 mix raisin	PKWPOPPP
b10 momo mayonnaise	OVMPNPPP
b10 muesli yogurt	OUNPNPPP
b10 naengmyeon egg	PKVPOPPP
b10 neck congeeheiya	UONPOPPP
b10 nicoise greenbean	PKVPPPPP
b10 noodle basil	PPUPLPPP
b10 noodle egg	OSQPMPPP
b10 noodle friedegg	PTLPPPPP
b10 noodle noodle	OOVPLPPP
b10 noodle salad	PKNPWPPP
b10 noodle stirfry	RNLPSPPP
b10 noodle taupok	PLTPPPPP
b10 o oysteregg	PMUPNPPP
b10 oat egg	OLUPPPPP
b10 oat oat	PI[PMPPP
b10 oat raspberry	OUMPOPPP
b10 oat soymilk	PKTPQPPP
b10 oat whey	PSOPOPPP
b10 oatmeal banana	M[JPOPPP
b10 oatmeal brownsugar	PQLPTPPP
b10 oatmeal honey	OSMQPPPP
b10 oatmeal padthai	TNOPOPPP
b10 oatmeal walnut	PVLPNPPP
b10 oatmeal wholemilk	OMXOPOOO
b10 oden tomyam	PKWPNPPP
b10 okonomiyaki cabbage	OLWPOPPP
b10 omelette cheese	PTIPSPPP
b10 omelette egg	MIZPQPPP
b10 omelette ham	PWKPNPPP
b10 omelette mushroom	PVLPNPPP
b10 omelette pepper	OLUPPPPP
b10 omelette spinach	OUOPMPPP
b10 omelette vegetable	VLMPQPPP
b10 onigiri tunamayonnaise	PKTPQPPP
b10 oyakodon eggrice	PNTPNPPP
b10 padang begedil	PIXPOPPP
b10 padang rice	NOTPOPPP
b10 paella saffronrice	PLUPPPPP
b10 pancake banana	PKUPPPPP
b10 pancake blueberry	OWJPOPPP
b10 pancake nutella	PULPOPPP
b10 pancake oat	PLUPPPPP
b10 pao rice	PUMOOPPP
b10 papajohn cheese	PPVPJPPP
b10 papaya lime	NWNPMPPP
b10 parfait berry	NKZPMPPP
b10 parfait granola	PMTPOPPP
b10 parfait yogurt	ONVPNPPP
b10 pasta chicken	PTMPPPPP
b10 pasta pesto	TTKPNPPP
b10 pasta salad	PGOPZPPP
b10 pasta tuna	PVKPPPPP
b10 pav pav	OJWPPPPP
b10 peanut hogroasted	UOOPMPPP
b10 penyet rice	MTMTNPPP
b10 pepper rice	OLVPOPPP
b10 pie carrot	PVKPOPPP
b10 pie mash	NOTOOPPP
b10 pie tomatosauce	PVNPMPPP
b10 pilau pilaurice	PMOPTPPP
b10 pizza margherita	NLWPPPPP
b10 pizza mushroom	PKVPPPPP
b10 pizza pita	PKWPOPPP
b10 plate rice	OLVPOPPP
b10 platter pita	PLTPPPPP
b10 ploughman pickledonion	PKUPPPPP
b10 poke noodle	PPMPSPPP
b10 poke rice	NLVSOPPP
b10 pot porkkimchi	POTPMPPP
b10 potato chili	PJVPPPPP
b10 potato tuna	PTLPPPPP
b10 potato tunamayonnaise	P[JPMPPP
b10 pudding mango	O\\GPNPPP
b10 pumpkin feta	PNNPTPPP
b10 pupusa bean	PMQPRPPP
b10 qingtuan redbean	PMUPOPPP
b10 quesadilla salsa	PXJPOPPP
b10 ramen egg	LWNPOPPP
b10 ramen kaedama	OSNQPPPP
b10 ramen noodle	OOWPKPPP
b10 ramyeon egg	PVKPPPPP
b10 ravioli cheese	PPTPLPPP
b10 reuben swiss	PPTPLPPP
b10 rice bowl	KPPPPOWP
b10 rice bread	WNPPLPPP
b10 rice brownrice	PJVPPPPP
b10 rice egg	PKWPNPPP
b10 rice friedfish	PWKPOPPP
b10 rice jerkchickenriceandpea	PKPPVPPP
b10 rice jerkchickenwithriceandpea	PJPPWPPP
b10 rice kimchi	PSKPRPPP
b10 rice mushroom	PPSPMPPP
b10 rice pork	PWMPMPPP
b10 rice rice	RISOTPPP
b10 rice sambal	PKUPPPPP
b10 rice shrimp	OKWPOPPP
b10 risotto mushroom	PIXPOPPP
b10 roll brownrice	PLTPPPPP
b10 roll butter	MVMSNPPP
b10 roll cabbage	PLPPUPPP
b10 roll peanutsauce	VRLNNPPP
b10 roll seaweedsalad	PVJPPPPP
b10 roll vermicelli	PORPOPPP
b10 salad bacon	OOJSTPPP
b10 salad beef	PPNQRPPP
b10 salad bluecheese	OOPROPPP
b10 salad cheese	PPKPUPPP
b10 salad cherrytomato	PJVPQPPP
b10 salad chicken	TJUOOPPP
b10 salad chickpea	PNUPNPPP
b10 salad croissant	OLKPZPPP
b10 salad crouton	OIVTOPPP
b10 salad feta	PLZPKPPP
b10 salad lettuce	PKWPNPPP
b10 salad oliveoil	PIXPPPPP
b10 salad pita	NXMSKPPP
b10 salad quinoa	NNVOOPPP
b10 salad ranch	OKXOOPPP
b10 salad rice	OSKTPPPP
b10 salad romaine	NNWPLPPP
b10 salad saladchicken	PUPPKPPP
b10 salad salmon	PI[PNPPP
b10 salad tuna	PMQPRPPP
b10 salad walnut	ONUOPPPP
b10 salat stickyrice	PMTPPPPP
b10 salmon potato	OXNPLPPP
b10 salmon rice	PYOPIPPP
b10 sandwich butter	PJVPOPPP
b10 sandwich cheddar	PLTPPPPP
b10 sandwich crisp	TWLOLOOP
b10 sandwich ketchup	PKVPOPPP
b10 sandwich mustard	SKSPPPPP
b10 sandwich peanutbutter	PNOPUPPP
b10 sandwich potato	MOSROPPP
b10 sandwich strawberry	OMWPMPPP
b10 sangria baconeggandcheese	XMMPNPPP
b10 sauce chicken	PJPPVPPP
b10 sausage pepper	PUNPNPPP
b10 scallop chickensalt	PJXPMPPP
b10 scampi garlicbutter	PNWPKPPP
b10 scampi scampiandchip	PMPPTPPP
b10 scone jam	QXJPMPPP
b10 set rice	PJVPPPPP
b10 set toast	OMUPOPPP
b10 shake chocolate	OOSPOPPP
b10 shake milk	PJWPOPPP
b10 shake nonfatmilk	PLTPPPPP
b10 shake water	PLXPMPPP
b10 shell ricotta	PORPPPPP
b10 shogayaki rice	PLVPNPPP
b10 shokupan butter	PTPPLPPP
b10 shrimp broccoli	PXNPKPPP
b10 shrimp rice	PPSPNPPP
b10 silverside whitesauce	PVOPKPPP
b10 sizzle sausageinbread	PNTPOPPP
b10 skewer tzatziki	NUNPPPPP
b10 smoothy banana	RJVPOPPP
b10 smoothy coconutwater	PNRPRPPP
b10 smoothy honey	PLTQPPPP
b10 smoothy oatmilk	OJUOSPPP
b10 smoothy peanutbutter	PLTPPPPP
b10 sorbet lemon	PMVPMPPP
b10 sotteok skewer	XPOPKPOP
b10 soup bread	LXOONPPP
b10 soup brownrice	PWJPPPPP
b10 soup carrot	PIWPPPPP
b10 soup eggnoodle	PKUPPPPP
b10 soup fishcake	OKVPOPPP
b10 soup ham	OKVPOPPP
b10 soup meesua	PVKPPPPP
b10 soup milk	OVKQPPPP
b10 soup pork	PKPPUPPP
b10 soup rib	PMTPPPPP
b10 soup rice	OVKPOPPP
b10 soup roll	MXNPMPPP
b10 soup sourdough	PSNPOPPP
b10 soup tongsui	XMNPNPPP
b10 spider icecream	PMTPPPPP
b10 spritzer whitewine	PNVPLPPP
b10 square princestreetpizza	UPNOOPPP
b10 steak sweetpotato	PSNPNPPP
b10 stew gravy	UNMPQPPP
b10 stew mash	NXLOOPPP
b10 stew potato	PMVPMPPP
b10 stirfry cashew	PMTPPPPP
b10 stirfry rice	NYLPNPPP
b10 stirfry stirfrybroccoli	PPUPKPPP
b10 stroopwafel tea	MTPPPPPP
b10 supper haddockandchip	PKVPOPPP
b10 taco bean	QOOOSPPP
b10 taco cheese	PKXPNPPP
b10 taco corntortilla	PKUPPPPP
b10 tagine apricot	PJWPOPPP
b10 tagine couscous	PULPPPPP
b10 tam green	ONUPNPPP
b10 tamagoyaki egg	PKUPPPPP
b10 tantanmen broth	UPNLRPPP
b10 tea milk	NVMQOPPP
b10 tea noodle	WNLPOPPP
b10 tea sugar	MOLRVPPP
b10 teishoku misosoup	PLTPPPPP
b10 thali dal	PNSPPPPP
b10 thali papad	PJVPPPPP
b10 tkg soysauce	PKUPPPPP
b10 toast bacon	TQPLOPPP
b10 toast boiledegg	PXHPOPPP
b10 toast egg	PMXPLPPP
b10 toast jam	LWOPNPPP
b10 toast poachedegg	PWJPOPPP
b10 toast powderedsugar	PULPPPPP
b10 toast rasherofbacon	OULPPPPP
b10 toast sourdough	PKUPPPPP
b10 toasty ham	PJXPOPPP
b10 toddy honeylemon	PPUPKPPP
b10 tomato bagel	PUPPKPPP
b10 tomato mozzarella	PQLPSPPP
b10 tteokbokki mandu	PSMPPPPP
b10 tteokbokki ricecake	PKSPRPPP
b10 tuan youtiao	NOVPNPPP
b10 tuna mayonnaise	OULPPPPP
b10 udon udon	PMUPOPPP
b10 undhiyu puri	PUKPPPPP
b10 up brownsauce	PLUPOPPP
b10 vada sweet	OVMPOPPP
b10 waffle peanutbutter	PVMPNPPP
b10 waffle strawberry	OWLPOPPP
b10 waffle whippedcream	PTNPOPPP
b10 walnut brownsugar	PTNPNPPP
b10 wasabi pea	PKPPUPPP
b10 water cracker	PMPPSPPP
b10 weetabix skyr	PJVPPPPP
b10 white egg	OZGPPPPP
b10 wine cheese	OTNPOPPP
b10 wingstop lemonpepper	PNVPMPPP
b10 wrap avocado	PLWPMPPP
b10 wrap bacon	LPOWOPPP
b10 wrap hummus	PKWPNPPP
b10 wrap lettuce	MMXOPPPP
b10 wrap tortilla	PJSPRPPP
b10 yogurt banana	SWKPLPPP
b10 yogurt kiwi	PWLPMPPP
b10 zero lemon	POUPLPPP
b10 zhajiangmian sauce	PPMPSPPP
b10 zi rice	NTLPRPPP
b10 两餸饭 咕噜肉	POTPNPPP
b10 回锅肉 rice	MWOPNPPP
b10 排骨便当 rice	PLUPOPPP
b10 牛肉面 soup	NPNVOPPP
b10 酸菜鱼 rice	PTOPMPPP
b10 포케 brownrice	PKVPPPPP
b11 alcohol baconeggandcheese	XMMPNPPP
b11 alcohol cheese	OVMPNPPP
b11 alcohol coffee	PJSPTPPP
b11 alcohol crisp	KZOOOPOP
b11 alcohol date	ZMLOOPPP
b11 alcohol honeylemon	PPUPKPPP
b11 alcohol lime	ONSPPPPP
b11 alcohol olive	NYMPMPPP
b11 alcohol peach	PKXPMPPP
b11 alcohol porkscratching	PUMPNPPP
b11 alcohol sugar	PNYPIPPP
b11 alcohol tequila	ROSPMPPP
b11 alcohol vodka	PL[PJPPP
b11 alcohol whiskey	OMXPMPPP
b11 bean onion	PWIPPPPP
b11 bean peanut	PUPPKPPP
b11 bean rice	O]JPJPPP
b11 bean tahini	PULPPPPP
b11 bean toast	PYKPMPPP
b11 bean tofu	PLNPWPPP
b11 bread avocado	PXLPMPPP
b11 bread bean	OTNPOPPP
b11 bread cabbage	PJSPSPPP
b11 bread chicken	QSNPPPPP
b11 bread chutney	NWMPOPPP
b11 bread curd	PXJPOPPP
b11 bread dal	NZKPNPPP
b11 bread egg	OWOPLPPP
b11 bread jam	MSOPRPPP
b11 bread kaya	OUNPNPPP
b11 bread oliveoil	PXKPOPPP
b11 bread orange	XJNPPPPP
b11 bread peanutbutter	P[LPKPPP
b11 bread pita	PLNPWPPP
b11 bread rasherofbacon	OULPPPPP
b11 bread soymilk	PWLPMPPP
b11 bread tomato	OURPKPPP
b11 cafe 2%milk	PNWPKPPP
b11 cafe almondmilk	PLXPMPPP
b11 cafe banana	OWNPLPPP
b11 cafe bean	VMJNUPPP
b11 cafe biscotti	NRPPPPPP
b11 cafe coconut	PMLPYPPP
b11 cafe coconutmilk	PIYPOPPP
b11 cafe croissant	RXJPMPPP
b11 cafe espresso	QKUPOPPP
b11 cafe fairlife	OMVPOPPP
b11 cafe ginger	XLPPMPPP
b11 cafe honey	PXKPNPPP
b11 cafe icedmilo	PKUPPPPP
b11 cafe kopigao	PPSPMPPP
b11 cafe marshmallow	LVKTOPPP
b11 cafe nondairymilk	PONPUPPP
b11 cafe nonfatmilk	PNSPOPPP
b11 cafe noodle	VNLPPPPP
b11 cafe oat	OHWPSPPP
b11 cafe oatmilk	PSOPOPPP
b11 cafe pear	NUNOPPPP
b11 cafe soy	OH[PNPPP
b11 cafe sugar	NPNQSPPP
b11 cafe tea	[HKNUPPP
b11 cafe water	NSOORPPP
b11 cafe wholemilk	NOWOOOOO
b11 cereal 2%milk	PTNPNPPP
b11 cereal almond	PLMPWPPP
b11 cereal almondmilk	PVLPOPPP
b11 cereal banana	MUQPNPPP
b11 cereal biscuit	WMMPOPPP
b11 cereal brownsugar	PQLPTPPP
b11 cereal egg	OMUPPPPP
b11 cereal fairlife	MZOOMOOO
b11 cereal fruit	OOMPUPPP
b11 cereal greekyogurt	PZKPMPPP
b11 cereal honey	OQMQSPPP
b11 cereal kimchi	PTLPPPPP
b11 cereal maple	OKXPNPPP
b11 cereal milk	OUQQKPPP
b11 cereal nonfatmilk	PULPPPPP
b11 cereal oat	OG]PNPPP
b11 cereal oatmilk	PYJPNPPP
b11 cereal padthai	TNOPOPPP
b11 cereal raspberry	NTPPOPPP
b11 cereal skyr	PKVPPPPP
b11 cereal walnut	PZHPNPPP
b11 cereal whey	PSOPOPPP
b11 cereal yogurt	SQPPMPPP
b11 cheese bacon	PNLPWPPP
b11 cheese baguette	PWNPLPPP
b11 cheese cheddar	PTRPJPPP
b11 cheese cracker	OVNPNPPP
b11 cheese cucumber	PXLPMPPP
b11 cheese peach	PTOPMPPP
b11 cheese pineapple	PUNPNPPP
b11 cheese roastedvegetable	PJPPWPPP
b11 cheese salad	PKPPUPPP
b11 cured apple	PUPPKPPP
b11 cured avocado	PJPPVPPP
b11 cured egg	PXKPMPPP
b11 cured pasta	PKPPUPPP
b11 cured pepper	PUNPNPPP
b11 cured rasher	UMOPPPPP
b11 dish 5star	SNOPPPPP
b11 dish apple	WPJPOPPP
b11 dish apricot	PJWPOPPP
b11 dish baguette	PNMPUPPP
b11 dish bananaleaf	WNNPNPPP
b11 dish bean	PJROVPPP
b11 dish beefpepperrice	PONPTPPP
b11 dish bhaat	OTSPJPPP
b11 dish bhaji	OKSPTPPP
b11 dish blackbean	OMYPMOOP
b11 dish bluecheese	OOPSOPPP
b11 dish boiledegg	PNTPOPPP
b11 dish bread	MQNOVPPP
b11 dish burrito	OKNPXPPP
b11 dish butter	MSSRKPPP
b11 dish butterchickenrice	PVPPKPPP
b11 dish carnita	OLXPNPPP
b11 dish cashew	PMWPMPPP
b11 dish cauliflower	PNWPLPPP
b11 dish chaa	PTLPPPPP
b11 dish chaipoh	PGXPRPPP
b11 dish chawal	NWNPNPPP
b11 dish chickpea	NLXPOPPP
b11 dish chili	OLUPPPPP
b11 dish chipandgravy	PTPPMPPP
b11 dish chole	PNSPOPPP
b11 dish cilantro	LNSWMPPP
b11 dish clementine	VLOPPPPP
b11 dish coffee	PTRPKPPP
b11 dish corntortilla	PNSPPPPP
b11 dish couscous	NTQPNPPP
b11 dish creamcheese	PLVPOPPP
b11 dish cucumber	MQUPNPPP
b11 dish curdrice	PLOPUPPP
b11 dish curry	PLOPUPPP
b11 dish dal	TJTPMPPP
b11 dish date	XNLPNPPP
b11 dish dressing	QLWOMPPP
b11 dish duckrice	PMOPTPPP
b11 dish edamame	PVMPMPPP
b11 dish eggplant	NIZPOPPP
b11 dish eggrice	POWPJPPP
b11 dish eggroll	OLOPUPPP
b11 dish feta	OMUPPPPP
b11 dish fishandchip	OLPPVPPP
b11 dish friedfish	PWIROPPP
b11 dish gammoneggandchip	PYPPGPPP
b11 dish ginger	QXIPNPPP
b11 dish glassnoodle	OG^PNOPP
b11 dish goatcheese	PLTPPPPP
b11 dish gochujang	OLWPNPPP
b11 dish greenchutney	PWLPOPPP
b11 dish haddockandchip	PKVPOPPP
b11 dish harissa	ONUPNPPP
b11 dish hottomotto	WNMPNPPP
b11 dish jeerarice	PULPOPPP
b11 dish jerkchickenwithriceandpea	OMNPXOPO
b11 dish kadhirice	PUPPKPPP
b11 dish lentil	PKWPNPPP
b11 dish margherita	NKUPSPPP
b11 dish mozzarella	OJVPRPPP
b11 dish mushroom	NGXRQPPP
b11 dish mushroomtoast	PTRPJPPP
b11 dish nasilemakwithchicken	POMPTPPP
b11 dish olive	QMRQOPPP
b11 dish onion	NK[QLPPP
b11 dish oniongravy	PJXPNPPP
b11 dish parmesan	N]KPKPPP
b11 dish parsley	NOUOOPPP
b11 dish pav	MMWPPPPP
b11 dish pepper	NNZPJPPP
b11 dish pepperandonion	PMWPMPPP
b11 dish piemashandliquor	PKPPUPPP
b11 dish pineapple	NPWPKPPP
b11 dish poachedegg	PMSPPPPP
b11 dish pork	NJYOPPPP
b11 dish porkkimchi	POTPMPPP
b11 dish porkmince	PKVPPPPP
b11 dish potato	PE^QMPPP
b11 dish princestreetpizza	UPNOOPPP
b11 dish prosciutto	PLWPMPPP
b11 dish puri	PLUPPPPP
b11 dish quinoa	NQSONPPP
b11 dish rajma	PIXPOPPP
b11 dish ricebowl	RMLPVPPP
b11 dish ricecake	PJUPQPPP
b11 dish ricotta	OK\\PJPPP
b11 dish risottoball	VPPPJPPP
b11 dish roastedvegetablecouscous	PWPPJPPP
b11 dish saffronrice	PLUPPPPP
b11 dish sagu	NWNPLPPP
b11 dish salad	RVJMRPPP
b11 dish sambal	OOVPLPPP
b11 dish sambar	OXMPMPPP
b11 dish sauce	SJNMXPPP
b11 dish scampiandchip	PMPPTPPP
b11 dish scrambledeggrice	PWPPJPPP
b11 dish sesameoil	PKVPPPPP
b11 dish shrimp	OIVPSPPP
b11 dish skewer	[OOPHPOP
b11 dish soba	PKWPOPPP
b11 dish soup	MQNPUPPP
b11 dish sourdough	PVLPNPPP
b11 dish soy	PVMPNPPP
b11 dish soymilk	PWKPOPPP
b11 dish soysauce	POTPMPPP
b11 dish spice	XNLPMPPP
b11 dish spinach	NNXPLPPP
b11 dish steamedegg	PJVPPPPP
b11 dish stirfry	WNNPNPPP
b11 dish sweet	ORTOMOOO
b11 dish tahini	PMUPOPPP
b11 dish tea	VMQPMPPP
b11 dish toast	ONWPLPPP
b11 dish tofu	OMYPMPPP
b11 dish tomyam	PKWPNPPP
b11 dish tuna	OKSOUPPP
b11 dish udon	PLVPOPPP
b11 dish vegetable	TIUPOPPP
b11 dish vermicelli	PNXPJPPP
b11 dish waterspinach	PQOPPPPP
b11 dish whiterice	PXKPNPPP
b11 dish whitesauce	PJZPMPPP
b11 dish wholemealspaghetti	PUMPOPPP
b11 dish wrap	PMRPRPPP
b11 dish youtiao	NI[PNPPP
b11 dish 咕噜肉	POTPNPPP
b11 dish 烫青菜	PVMPNPPP
b11 drink apple	OLTPQPPP
b11 drink carrot	PLTPPPPP
b11 drink cracker	PMPPSPPP
b11 drink cucumber	PMTPOPPP
b11 drink egg	RLONUPPP
b11 drink ginger	OMUPOPPP
b11 drink keylimepie	POUPLPPP
b11 drink orange	PIYPOPPP
b11 drink pineapple	PNUPMPPP
b11 drink sweet	ONWPMPPP
b11 egg avocado	OTMPPPPP
b11 egg butter	PPQPPPPP
b11 egg cheese	PRHPWPPP
b11 egg cracker	PTLPPPPP
b11 egg egg	OI\\PNPPP
b11 egg feta	PZIPMPPP
b11 egg ham	NSMROPPP
b11 egg hollandaise	LMXOPPPP
b11 egg milk	PMVPNPPP
b11 egg mushroom	PWKPNPPP
b11 egg pav	PTMPPPPP
b11 egg salmon	PHXPQPPP
b11 egg sourdough	OZLPLPPP
b11 egg spinach	OQKPTPPP
b11 egg vegetable	PMOPVPPP
b11 egg water	PJVPPPPP
b11 fat pav	PHVPRPPP
b11 fish brownrice	P\\IPMPPP
b11 fish chip	PWMPMPPP
b11 fish egg	OUIPSPPP
b11 fish greeksalad	PVNPLPPP
b11 fish lightmayonnaise	PXKPNPPP
b11 fish papadum	PKVPPPPP
b11 fish salad	PHXPPPPP
b11 fish shrimp	PMYPKPPP
b11 fish sweetpotato	PUOPLPPP
b11 fish tomato	PKUPQPPP
b11 fruit cashew	NTOPPPPP
b11 fruit cerealbar	PVPPKPPP
b11 fruit cherry	VMNPOPPP
b11 fruit chia	PVKPOPPP
b11 fruit cottagecheese	PVPPJPPP
b11 fruit ginger	PIOPXPPP
b11 fruit grape	TMQPMPPP
b11 fruit greentea	PLOPUPPP
b11 fruit icecream	OUNPNPPP
b11 fruit jam	SINOWPPP
b11 fruit juice	PKUPPPPP
b11 fruit lime	OLLPYPPP
b11 fruit mango	PGMP\\PPP
b11 fruit oat	NVLPPPPP
b11 fruit peanutbutter	PTLPRPPP
b11 fruit salad	PIPPXPPP
b11 fruit syrup	LOMSVPPP
b11 fruit toast	SKNOTPPP
b11 grain bowl	KPOPQPVO
b11 grain chicken	RSLPPPPP
b11 grain corn	PLOPUPPP
b11 grain cream	PKKP[PPP
b11 grain dressing	PPIPWPPP
b11 grain edamame	PRSPLPPP
b11 grain passata	PULPOPPP
b11 grain pesto	TVJPNPPP
b11 grain rice	OLSTMPPP
b11 grain roastedvegetable	PXLPNPPP
b11 grain salad	PIPPXPPP
b11 grain salt	OLOOVPPP
b11 grain sambal	POSPNPPP
b11 grain shrimp	PTPPMPPP
b11 grain soup	PLOPUPPP
b11 grain tomato	PTMPOPPP
b11 grain tuna	PVLPOPPP
b11 meat apple	PJNPXPPP
b11 meat asparagus	PRQPOPPP
b11 meat bacon	PKOPWPPP
b11 meat basil	PKVPOPPP
b11 meat cabbage	PRRPMPPP
b11 meat carrot	PTRPKPPP
b11 meat cheese	OPLRSPPP
b11 meat ciabatta	PLOPUPPP
b11 meat congeeheiya	UONPOPPP
b11 meat couscous	O[NPHPPP
b11 meat drumstick	PKMPXPPP
b11 meat egg	OVLPNPPP
b11 meat gravy	PNHPZPPP
b11 meat kimbap	UOPPLPPP
b11 meat kimchi	PYNPJPPP
b11 meat mash	PUMPOPPP
b11 meat mushroomsauce	PQNPQPPP
b11 meat pasta	PUOPMPPP
b11 meat patty	PPLPUPPP
b11 meat pea	NXMPMPPP
b11 meat potato	RQJNUPPP
b11 meat rice	NWIPSPPP
b11 meat roti	PWOPJPPP
b11 meat salad	PSOPOPPP
b11 meat saladchicken	PUPPKPPP
b11 meat spicyrice	PVNPMPPP
b11 meat sweetpotatofry	PTOPNPPP
b11 meat tomato	PIRPVPPP
b11 meat vegetable	OOKPXPPP
b11 meat whiterice	PUNPMPPP
b11 meat whitesauce	PVOPKPPP
b11 milk banana	PWOPJPPP
b11 milk cocoa	OPUPKPPP
b11 milk sugar	NQOSOPPP
b11 nut banana	QPMPSPPP
b11 nut brownsugar	PVMPNPPP
b11 nut crisp	UNOPPPPP
b11 nut hogroasted	UOOPMPPP
b11 nut peanutbutter	PLPPUPPP
b11 nut stirfry	PMPPSPPP
b11 nut strawberry	PWOPJPPP
b11 nut toast	MSNPRPPP
b11 potato bean	OZMPKPPP
b11 potato chickensalt	PJXPMPPP
b11 potato rice	OXMPLPPP
b11 potato sugar	MVNPOPPP
b11 potato water	POSPNPPP
b11 powder oatmilk	PVKPOPPP
b11 sandwich americano	OSOPOPPP
b11 sandwich arugula	PKUPPPPP
b11 sandwich avocado	TFZPMPPP
b11 sandwich bacon	KPVTLPPP
b11 sandwich baguette	PLVPNPPP
b11 sandwich batteredcod	PNTPNPPP
b11 sandwich beet	MMUSNPPP
b11 sandwich blackbean	NMWPOPPP
b11 sandwich bun	OJUPQPPP
b11 sandwich burgerwiththelot	PNJPYPPP
b11 sandwich butter	PJWPPPPP
b11 sandwich cheddar	OIYPOPPP
b11 sandwich cheese	MKPSUPPP
b11 sandwich cheeseontoast	OOLPWPPP
b11 sandwich chicken	QJYPMPPP
b11 sandwich chickenbiscuit	PTPPLPPP
b11 sandwich coffee	VSOJNPPP
b11 sandwich crisp	SXMOLOOO
b11 sandwich croissant	JMYPPPPP
b11 sandwich cucumber	OMUPNPPP
b11 sandwich egg	NGXPTPPP
b11 sandwich fry	QWNNLPPP
b11 sandwich garlicsauce	OIZOOPPP
b11 sandwich grape	OOVPMPPP
b11 sandwich ham	OFZPRPPP
b11 sandwich hummus	POXPJPPP
b11 sandwich lettuce	MJ]ONPPP
b11 sandwich multigrain	ONYPKPPP
b11 sandwich mustard	OQTPLPPP
b11 sandwich onion	LC_TMPPP
b11 sandwich onionring	PUOPMPPP
b11 sandwich peanutbutter	PLSPQPPP
b11 sandwich poachedegg	PULPOPPP
b11 sandwich potato	MOPRSPPP
b11 sandwich rasherofbacon	OLTPQPPP
b11 sandwich sausageinbread	ONTPPPPP
b11 sandwich skewer	NOOOWOOO
b11 sandwich smallfry	OXMPNPOP
b11 sandwich sourdough	OKYPNPPP
b11 sandwich toast	PLSPRPPP
b11 sandwich tomato	RKSPOPPP
b11 sandwich tomatosoup	PWLPNPPP
b11 sandwich tortilla	PJSPRPPP
b11 sandwich turkey	PKWPOPPP
b11 sandwich water	PTNONPPP
b11 sandwich wholemeal	NOYOLOOO
b11 sauce caper	PYMPJPPP
b11 sauce carrot	PWMPMPPP
b11 sauce cucumber	NZNPKPPP
b11 sauce halfandhalf	OJOPXPPP
b11 sauce rice	NVJOSPPP
b11 sauce tomato	PLMPWPPP
b11 shake almondbutter	PJVPPPPP
b11 shake apple	SQLPPPPP
b11 shake banana	OJYPNPPP
b11 shake coconutwater	PLTPQPPP
b11 shake date	PKUPPPPP
b11 shake honey	PLTQPPPP
b11 shake juice	UPMPMPPP
b11 shake nonfatmilk	PLTPPPPP
b11 shake oat	PF]PNPPP
b11 shake oatmilk	OJUPSPPP
b11 shake peanutbutter	PLTPPPPP
b11 shake soymilk	PKUPPPPP
b11 shake strawberry	OMXPMPPP
b11 shake vanillaicecream	PIXPPPPP
b11 shake whey	PHYPPPPP
b11 snack avocado	PZJPMPPP
b11 snack bry	NVMPPPPP
b11 snack butter	ONLOXPPP
b11 snack chipandsalsa	PNOPUPPP
b11 snack creamcheese	PWKPNPPP
b11 snack jagarikosalad	PPVPJPPP
b11 snack salsa	OZKPMPPP
b11 snack saltedeggfishskin	PLOPUPPP
b11 snack tuna	OWLPNPPP
b11 snack turkey	PWKPOPPP
b11 soup ayam	PNLPVPPP
b11 soup bakchormeesoup	UPOPLPPP
b11 soup bean	OMWPNPPP
b11 soup beef	OMXPLPPP
b11 soup begedil	PUKPPPPP
b11 soup bowl	MNNOMQWR
b11 soup brownrice	PZIPNPPP
b11 soup carrot	PIWPPPPP
b11 soup cherry	XMKPPPPP
b11 soup chicken	OOYPIPPP
b11 soup chickennoodle	PMYPJPPP
b11 soup chickennoodlesoup	NNEO\`PPP
b11 soup chilioil	PMWPMPPP
b11 soup ciabatta	PUKPPPPP
b11 soup corn	OJZONPPP
b11 soup cracker	LPPUPPPP
b11 soup eggnoodle	PKTPRPPP
b11 soup fishball	PKVPOPPP
b11 soup fishballhorfunsoup	PPWPIPPP
b11 soup fishcake	OJYPNPPP
b11 soup friedegg	PXKPMPPP
b11 soup ginger	PLVPOPPP
b11 soup gravy	NOKTUPPP
b11 soup jangjorim	OWKPPPPP
b11 soup kaedama	OSNQPPPP
b11 soup kimchi	PUKPQPPP
b11 soup meesua	PVJPQPPP
b11 soup noodle	VKOPPPPP
b11 soup potato	PI\\PLPPP
b11 soup rib	OMTPPPPP
b11 soup rice	MaKQGPPP
b11 soup ricenoodle	PJWPPPPP
b11 soup roll	MZMPMPPP
b11 soup seaweed	MPSPPPPP
b11 soup somen	PJXPOPPP
b11 soup soup	WOMRKPPP
b11 soup sourcream	PXJPOPPP
b11 soup sourdough	PTNPOPPP
b11 spice chicken	PMOPUPPP
b11 spice rice	PMPPSPPP
b11 sugar toast	OKOPWPPP
b11 sweet almond	OKWPOPPP
b11 sweet almondmilk	PIWPPPPP
b11 sweet anko	OLYPLPPP
b11 sweet bacon	USNLNPPP
b11 sweet batter	SOMPRPPP
b11 sweet brownsugar	PKYPMPPP
b11 sweet butter	QVPOKPPP
b11 sweet cheddar	OVMPNPPP
b11 sweet chocolate	OKVPPPPP
b11 sweet coffee	NRTPMPPP
b11 sweet creamtea	PTPPLPPP
b11 sweet cremefraich	PUNPMPPP
b11 sweet egg	PG]PMPPP
b11 sweet fruit	PKMPXPPP
b11 sweet gulamelaka	PNRPPPPP
b11 sweet icing	MKRSSPPP
b11 sweet kcalmatecheese	PPUPKPPP
b11 sweet marshmallow	POXPIPPP
b11 sweet milktea	PKPPVPPP
b11 sweet orange	QTIPRPPP
b11 sweet pistachio	PLYPLPPP
b11 sweet saltandstraw	SNOPPPPP
b11 sweet scoopofvanilla	OULPPPPP
b11 sweet stickyrice	PJWPOPPP
b11 sweet sugar	TLOORPPP
b11 sweet sweet	LNUPSPPP
b11 sweet tea	KZMOOPPP
b11 sweet tongsui	XMNPNPPP
b11 sweet walnut	PLSPRPPP
b11 sweet wholemeal	OONPUPPP
b11 undefined 196doublelemon	OIPVRPPP
b11 undefined apple	NYOOLPPP
b11 undefined applecidervinegar	VJPPPPPP
b11 undefined bean	WGQPRPPP
b11 undefined breadandbutter	XIPPPPPP
b11 undefined brisket	OOWPKPPP
b11 undefined bun	VKPOPPPP
b11 undefined cappuccino	JWPPPPPP
b11 undefined cheddar	LQQPSPPP
b11 undefined cheese	POWOLPPP
b11 undefined cocoa	RNOPQPPP
b11 undefined cookedsalmon	UKPPPPPP
b11 undefined cortado	JYOPOPPP
b11 undefined crackling	TLPPPPPP
b11 undefined custard	WIPPPPPP
b11 undefined cutting	VKPPPPPP
b11 undefined dabba	UKPPPPPP
b11 undefined dahi	WLPPNPPP
b11 undefined factormeal	WIPPPPPP
b11 undefined flatbread	PVPPJPPP
b11 undefined friedchicken	RIOPWPPP
b11 undefined friedrice	IWOOSOPP
b11 undefined frozendinner	VJPPPPPP
b11 undefined gnocchi	NSUPKPPP
b11 undefined grape	LWPPOPPP
b11 undefined graypapaya	VJPPPPPP
b11 undefined halfbaked	WIPPPPPP
b11 undefined icecream	TJRPPPPP
b11 undefined jerseymikeregular	WJPPPPPP
b11 undefined kimchi	RIQPTPPP
b11 undefined lemonpepper	PNUPMPPP
b11 undefined lentilsoup	OROPQPPP
b11 undefined maplesyrup	OMNPVPPP
b11 undefined mealprepbox	WJPPPPPP
b11 undefined milk	SJTPPPPP
b11 undefined minestrone	KUPPPPPP
b11 undefined mint	TINPUPPP
b11 undefined namul	PUQPKPPP
b11 undefined omelette	IXPPPPPP
b11 undefined oysteregg	PMUPNPPP
b11 undefined parmesan	OKTPQPPP
b11 undefined pea	SSHPRPPP
b11 undefined peanutbutter	UESPUPPP
b11 undefined pear	JPOPWPPP
b11 undefined peasoup	VJPPPPPP
b11 undefined pickybit	UKPPPPPP
b11 undefined proteinbar	JYOPNPPP
b11 undefined rasher	TLPPPPPP
b11 undefined rice	URPOMOOO
b11 undefined riceandgreen	PLWPNPPP
b11 undefined risotto	KVOPPPPP
b11 undefined roll	TLPPPPPP
b11 undefined rye	SJNPTPPP
b11 undefined sandwich	OQOPQPPP
b11 undefined sauce	RFLP]PPP
b11 undefined scone	LTPPPPPP
b11 undefined seed	TKOPRPPP
b11 undefined shrimp	KXOPNPPP
b11 undefined skyr	KTPPQPPP
b11 undefined smallfry	YGPPPPPP
b11 undefined soda	PNKPWPPP
b11 undefined squash	UFOPVPPP
b11 undefined stirfry	JVPPPPPP
b11 undefined sugar	VHQOSPPP
b11 undefined sushiro	TLPPPPPP
b11 undefined sweetpotato	UIRPQPPP
b11 undefined syrup	ZCMPVPPP
b11 undefined taromilktea	VLPPNPPP
b11 undefined toasty	PROPPPPP
b11 undefined tomato	ULQPOPPP
b11 undefined tomatosoup	OPSPNPPP
b11 undefined tuna	MNNPXPPP
b11 undefined water	VJOOTPPP
b11 undefined wholefoodhotbar	YHPPPPPP
b11 undefined wholemeal	KVOPQOPP
b11 undefined wing	TLNPRPPP
b11 undefined yogurt	EUOPWPPP
b11 undefined yogurtcoveredraisin	PJUPSPPP
b11 undefined yuanyangiced	PMSPPPPP
b11 undefined 小龙虾	YKPPLPPP
b11 vegetable apple	OOJPXPPP
b11 vegetable applejuice	PKPPUPPP
b11 vegetable arugula	OVOPMPPP
b11 vegetable bean	PXNPKPPP
b11 vegetable blackbean	PPLPTPPP
b11 vegetable chip	RHOPWPPP
b11 vegetable ciabatta	PIPPXPPP
b11 vegetable cucumber	OVQPLPPP
b11 vegetable dal	PXPPIPPP
b11 vegetable dressing	NONQTPPP
b11 vegetable fish	PMMPWPPP
b11 vegetable friedegg	PXNPKPPP
b11 vegetable garlic	PLUPOPPP
b11 vegetable gomadressing	PKVPOPPP
b11 vegetable green	MLSOWOOO
b11 vegetable hummus	OTNPPPPP
b11 vegetable lemon	PZLPKPPP
b11 vegetable paneer	PKTPRPPP
b11 vegetable peanutbutter	PUNPMPPP
b11 vegetable pepper	VOLPPPPP
b11 vegetable pork	POLPUPPP
b11 vegetable porkribsoup	PMOPUPPP
b11 vegetable potato	UMQKSPPP
b11 vegetable rice	N]LRGPPP
b11 vegetable ricebowl	PMPPSPPP
b11 vegetable ricotta	PKQPUPPP
b11 vegetable risotto	PHOPYPPP
b11 vegetable romaine	NOVPLPPP
b11 vegetable salt	OUNSKPPP
b11 vegetable sauce	NNLOYPPP
b11 vegetable spaghetti	PKOPVPPP
b11 vegetable steamedegg	PVOPLPPP
b11 vegetable stirfrybroccoli	PPUPKPPP
b11 vegetable tahini	PVMPMPPP
b11 vegetable toast	PPNPSPPP
b11 vegetable tofu	OGSPWPPP
b11 vegetable tomato	PWJPPPPP
b11 vegetable tomatosauce	PJNPYPPP
b11 vegetable yogurt	PWOPKPPP
b11 yogurt banana	QVJPOPPP
b11 yogurt kiwi	PWLPMPPP
b11 yogurt mango	MLZPMPPP
b11 yogurt passionfruit	PXLPMPPP
b11 yogurt peanutbutter	PSNPOPPP
b11 yogurt yogurt	OISPUPPP
b12 alcohol name  alcohol	MK]ONPOP
b12 alcohol name  drink	QLKPYPPP
b12 alcohol name  fruit	PGWPRPPP
b12 alcohol name  snack	OWOPLPPP
b12 alcohol name and alcohol	NMNO[OOO
b12 alcohol name and drink	PFOP\\PPP
b12 alcohol name and snack	NWPPMPPP
b12 alcohol name colon alcohol	ONWPLPPP
b12 alcohol name comma alcohol	PKYPMPPP
b12 alcohol name madewith alcohol	OLXPNPPP
b12 alcohol name with alcohol	OIZPNPPP
b12 alcohol name with drink	OLXPMPPP
b12 alcohol part  alcohol	PPPPQPPP
b12 alcohol part  drink	ONQPTPPP
b12 alcohol part  fruit	NMZPKPPP
b12 alcohol part and drink	OMYPLPPP
b12 alcohol part comma fruit	PMTPPPPP
b12 bean name  dish	TNLPSPPP
b12 bean name  egg	PXLPLPPP
b12 bean name  fish	PXIPOPPP
b12 bean name  grain	PXNPKPPP
b12 bean name  sandwich	PKNPXPPP
b12 bean name  sauce	PYNPJPPP
b12 bean name and nut	PVOPKPPP
b12 bean name comma dish	PZIPMPPP
b12 bean name comma sauce	PTOPNPPP
b12 bean name on bread	PXLPNPPP
b12 bean name with spice	PTMPPPPP
b12 bean name with vegetable	PMTPOPPP
b12 bread name  bread	NJWOTOOO
b12 bread name  cafe	UWNPGPPP
b12 bread name  cheese	PYMPKPPP
b12 bread name  dish	LZPPJPPP
b12 bread name  egg	O]KPJPPP
b12 bread name  fat	NYMQLPPP
b12 bread name  fish	UULLNPPP
b12 bread name  fruit	USNPKPPP
b12 bread name  nut	POMUPPPP
b12 bread name  sandwich	PIRPVPPP
b12 bread name  sauce	Q\\JOJPPP
b12 bread name  vegetable	NXQPJPPP
b12 bread name  yogurt	OYJPMPPP
b12 bread name and cafe	OUOPLPPP
b12 bread name and dish	KYOPMPPP
b12 bread name and vegetable	PUPPLPPP
b12 bread name comma bread	PKRPTPPP
b12 bread name comma dish	OVNPNPPP
b12 bread name comma meat	PXKPNPPP
b12 bread name with bean	OSPPNPPP
b12 bread name with bread	PIXPOPPP
b12 bread name with fat	N]IPMPPP
b12 bread name with nut	N\\LOLOOO
b12 bread name with sauce	SWKOMOPP
b12 bread name with sugar	N\`GPLPPP
b12 bread part and sauce	PNSPPPPP
b12 bread part with fat	PUMPOPPP
b12 cafe name  alcohol	YMMONPPP
b12 cafe name  bean	TNLRQPPP
b12 cafe name  bread	R\\KPHPPP
b12 cafe name  cafe	RGVOVONO
b12 cafe name  cereal	PHTPVPOP
b12 cafe name  dish	TRLPNPPP
b12 cafe name  drink	QOKOUPPP
b12 cafe name  grain	UNMOPPPP
b12 cafe name  nut	QKUPOPPP
b12 cafe name  sauce	LQPXMPPP
b12 cafe name  sugar	KLPWSPPP
b12 cafe name  sweet	PUIQSPOP
b12 cafe name  vegetable	WMONPPPP
b12 cafe name and sweet	MVMULPPP
b12 cafe name comma cafe	OFZOSPOO
b12 cafe name madewith cafe	PLVPOPPP
b12 cafe name madewith milk	OMXPNPPP
b12 cafe name with drink	OMWPMPPP
b12 cafe name with fruit	RLTPOPPP
b12 cafe name with sweet	SUIPOPPP
b12 cafe part  drink	OPLPUPPP
b12 cafe part  milk	MKWOUOOO
b12 cafe part  sweet	ORIQUPPP
b12 cafe part with sugar	OVJPQPPP
b12 cereal name  bread	URONKPPP
b12 cereal name  cereal	OIROZOOO
b12 cereal name  dish	UONPOPPP
b12 cereal name  drink	OKWPPPPP
b12 cereal name  egg	PWLPMPPP
b12 cereal name  fruit	SWKOMPPP
b12 cereal name  milk	M^JRIPPP
b12 cereal name  sugar	OMVQNPPP
b12 cereal name  sweet	ZJKORPPP
b12 cereal name and milk	OVOPLPPP
b12 cereal name comma milk	OZKPNPOP
b12 cereal name madewith drink	UMOPOPPP
b12 cereal name with drink	OK[PKPPP
b12 cereal name with fruit	OVIPRPPP
b12 cereal name with milk	O\\JPMPPP
b12 cereal name with nut	PUGPTPPP
b12 cereal name with powder	PTLPOPPP
b12 cereal name with sugar	OVMPOPPP
b12 cereal part  cereal	POKPVPPP
b12 cereal part and milk	PJVPPPPP
b12 cereal part comma milk	PLTPPPPP
b12 cereal part madewith drink	PJYPNPPP
b12 cereal part with fruit	OXJPPPPP
b12 cheese name  cured	PYNPJPPP
b12 cheese name  dish	OLMRVPPP
b12 cheese name  egg	PFNP\\PPP
b12 cheese name  fruit	OWMPNPPP
b12 cheese name  spice	PVMPNPPP
b12 cheese name  sugar	PZLPKPPP
b12 cheese name  sweet	PJLP[PPP
b12 cheese name  vegetable	PTIPSPPP
b12 cheese name comma vegetable	OPJPWPPP
b12 cheese name with fruit	NYJPOPPP
b12 cheese name with vegetable	PVLPOPPP
b12 cured name  dish	OFMP^PPP
b12 cured name  egg	PTMPPPPP
b12 cured name  grain	PMNPUPPP
b12 cured name  sandwich	OIMP[PPP
b12 cured name  sauce	PKMPYPPP
b12 cured name  soup	PLNPVPPP
b12 cured name  sugar	PVOPLPPP
b12 cured name comma bread	PULPOPPP
b12 cured name comma cheese	PVNPMPPP
b12 cured name comma dish	PVNPMPPP
b12 cured name with fruit	PVKPPPPP
b12 dish name  bean	MQZOJPPP
b12 dish name  cafe	QZNPHPPP
b12 dish name  cereal	MQNSQPPP
b12 dish name  cheese	LQWQMPPP
b12 dish name  drink	LXMUIPPP
b12 dish name  fish	MJ\\RKPPP
b12 dish name  fruit	UVLOJPPP
b12 dish name  grain	UQSOIOQO
b12 dish name  meat	PMYOKPPP
b12 dish name  sauce	QPVQIPOP
b12 dish name  snack	PYJSKPPP
b12 dish name  vegetable	OUVQGPPP
b12 dish name  yogurt	TXLNJPPP
b12 dish name and bread	OXNOMPPP
b12 dish name and cafe	OYNPKOPP
b12 dish name and dish	OUNORNOO
b12 dish name and drink	O[MPJPPP
b12 dish name and fish	PSOPNPPP
b12 dish name and grain	OZNPKPPP
b12 dish name and sauce	OYMSIPPP
b12 dish name and soup	O]OPFPPP
b12 dish name and sweet	PYNPJPPP
b12 dish name and vegetable	PZMQJPPP
b12 dish name colon bean	PNVPNPPP
b12 dish name colon dish	PJXPOPPP
b12 dish name colon fish	OLVPOPPP
b12 dish name comma bread	OUPPMPPP
b12 dish name comma dish	RLTPOPPP
b12 dish name comma egg	OLVPOPPP
b12 dish name comma fish	PXMPLPPP
b12 dish name comma meat	NKRPVPPP
b12 dish name comma nut	PWJPOPPP
b12 dish name comma sauce	SKTSMPPP
b12 dish name comma sweet	OZLPLPPP
b12 dish name comma vegetable	PTRPKPPP
b12 dish name in fat	PLUPPPPP
b12 dish name in fruit	TNNPPPPP
b12 dish name in vegetable	OLWPOPPP
b12 dish name line bread	OWLPNPPP
b12 dish name line egg	PSNPPPPP
b12 dish name line fish	PTMPOPPP
b12 dish name madewith grain	OJYPOPPP
b12 dish name madewith meat	PMQPSPPP
b12 dish name on bread	OWJPPPPP
b12 dish name on dish	SMLPUPPP
b12 dish name on grain	N\\NPIPPP
b12 dish name stop meat	NK\\OOOOO
b12 dish name stop sandwich	PWNPLPPP
b12 dish name stop sugar	VONPNPPP
b12 dish name with bean	OJWOROPP
b12 dish name with bread	OUMPPPPP
b12 dish name with egg	OUNPNPPP
b12 dish name with fat	PYIPOPPP
b12 dish name with fish	OE\\PQPPP
b12 dish name with sandwich	PMVPNPPP
b12 dish name with sauce	NUQOOOOO
b12 dish name with sugar	PYIPOPPP
b12 dish name with vegetable	NQWOLOPP
b12 dish name with yogurt	OUHPUPPP
b12 dish part  bean	OJVPRPPP
b12 dish part  cheese	PMWPMPPP
b12 dish part  cured	ONZPJPPP
b12 dish part  dish	SOROOPOO
b12 dish part  egg	OK[PMPPP
b12 dish part  fat	OOVOMPPP
b12 dish part  grain	NJQSUOPP
b12 dish part  nut	PN\\PGPPP
b12 dish part  other	PNWPLPPP
b12 dish part  potato	MMVSNPPP
b12 dish part  sauce	NKQPVPPP
b12 dish part  vegetable	OJXRNPOO
b12 dish part  yogurt	PMWPMPPP
b12 dish part and bean	OI[ONPPP
b12 dish part and cheese	OMSORPPP
b12 dish part and dish	OLXPMPPP
b12 dish part and egg	ONUPNPPP
b12 dish part and fat	PLVPNPPP
b12 dish part and fish	OLWPNPPP
b12 dish part and grain	NMXONPPP
b12 dish part and nut	PLUPOPPP
b12 dish part and potato	OH[POPPP
b12 dish part and sauce	OPTPMPPP
b12 dish part and snack	OKYPNPPP
b12 dish part and sweet	PIXPPPPP
b12 dish part and vegetable	OIVOSPPP
b12 dish part comma cured	SMRPOPPP
b12 dish part comma dish	OIZPOPPP
b12 dish part comma egg	PHZPPPPP
b12 dish part comma meat	PJXPOPPP
b12 dish part comma nut	PLUPPPPP
b12 dish part comma potato	PG[PPPPP
b12 dish part comma spice	PKVPPPPP
b12 dish part comma vegetable	NJ\\OMPPP
b12 dish part in bread	OHYPPPPP
b12 dish part in sauce	VOMPNPPP
b12 dish part in vegetable	OKYOOPPP
b12 dish part line bread	PJVPPPPP
b12 dish part line potato	PLTPPPPP
b12 dish part line sauce	PMTPPPPP
b12 dish part line vegetable	PIYPOPPP
b12 dish part on grain	OMWPNPPP
b12 dish part with bread	OXJPOPPP
b12 dish part with grain	OVLPOPPP
b12 dish part with vegetable	PMUPOPPP
b12 drink name  alcohol	SKMPVPPP
b12 drink name  cafe	PIRPUPPP
b12 drink name  drink	KJUOYOOO
b12 drink name  egg	PMNPVPPP
b12 drink name  fish	TKNPTPPP
b12 drink name  fruit	OIXPQPPP
b12 drink name  meat	PINPYPPP
b12 drink name  snack	PKTPQPPP
b12 drink name  sweet	ORSPLPPP
b12 drink name  yogurt	JOXOPPPP
b12 drink name comma drink	PLXPMPPP
b12 drink name with vegetable	PKVPOPPP
b12 drink part  drink	POIPXPPP
b12 drink part  fruit	OOHPZPPP
b12 drink part  sugar	VNIOUPPP
b12 drink part  vegetable	PMXPLPPP
b12 drink part and sugar	PJYPNPPP
b12 egg name  cafe	OZNPIPPP
b12 egg name  egg	NLXOQOOO
b12 egg name  fish	PUNPMPPP
b12 egg name  grain	RQLMTPPP
b12 egg name  milk	PXMPKPPP
b12 egg name  vegetable	OTLPQPPP
b12 egg name and vegetable	PMOPTPPP
b12 egg name comma cured	OWNONPOP
b12 egg name madewith egg	OOSPOPPP
b12 egg name madewith fat	POLPVPPP
b12 egg name with bread	N\\IPMPPP
b12 egg name with cheese	OUHPSPPP
b12 egg name with egg	PJYPMPPP
b12 egg name with potato	OTLPPPPP
b12 egg name with snack	PTLPPPPP
b12 egg name with vegetable	OPKPVPPP
b12 egg part and bread	PWJPPPPP
b12 egg part and fat	PLUPPPPP
b12 fat name  nut	PLNPVPPP
b12 fish name  bean	SWMPJPPP
b12 fish name  cafe	QVPPJPPP
b12 fish name  dish	OOKPWPPP
b12 fish name  grain	OXMOMPPP
b12 fish name  potato	QYNPJOOP
b12 fish name  sandwich	OKMPYPPP
b12 fish name  sauce	PTLPQPPP
b12 fish name  vegetable	OXJPOPPP
b12 fish name and sauce	PKOPWPPP
b12 fish name comma egg	PTNPOPPP
b12 fish name comma fish	PKVPOPPP
b12 fish name comma grain	OYLPMPPP
b12 fish name comma potato	M[MONPOO
b12 fish name comma sauce	PUMPOPPP
b12 fish name comma vegetable	N^IOMPOP
b12 fish name on vegetable	OWMPMPPP
b12 fish name stop sauce	OWMPMPPP
b12 fish name with alcohol	PULPOPPP
b12 fish name with grain	OUIPTPPP
b12 fish name with sauce	OYIPOPPP
b12 fish name with vegetable	OYLPMPPP
b12 fruit name  alcohol	PGOO[PPP
b12 fruit name  cured	PLMPVPPP
b12 fruit name  dish	TJNOUPPP
b12 fruit name  fruit	RPKOTPPP
b12 fruit name  nut	PWJPPPPP
b12 fruit name  sauce	RMOOSPPP
b12 fruit name  shake	OIOPYPPP
b12 fruit name  spice	OLMPXPPP
b12 fruit name  sweet	SPJOVPOP
b12 fruit name and nut	OPMPUPPP
b12 fruit name comma cheese	PVMPMPPP
b12 fruit name comma sweet	PWLPMPPP
b12 fruit name in sugar	ONMPWPPP
b12 fruit name with cheese	PXIPOPPP
b12 fruit name with fruit	MSQPNPPP
b12 fruit name with nut	O\\FPOPPP
b12 fruit name with sauce	OTKPSPPP
b12 fruit name with yogurt	PXIPOPPP
b12 fruit part  fruit	OOVPLPPP
b12 fruit part and fruit	OLWPOPPP
b12 grain name  bread	UMRNNPPP
b12 grain name  dish	SVIOPPPP
b12 grain name  egg	O[KPKPPP
b12 grain name  fish	OWNPLPPP
b12 grain name  grain	MHSOXOSO
b12 grain name  meat	PXMPLPPP
b12 grain name  nut	PVKPOPPP
b12 grain name  sauce	TTLQLPPP
b12 grain name  soup	NUPONPPP
b12 grain name  vegetable	MXOONPPP
b12 grain name and dish	PXOPJPPP
b12 grain name and meat	WPOPKPPP
b12 grain name and vegetable	OXMPMPPP
b12 grain name comma bean	OVNPNPPP
b12 grain name in sauce	PUNPNPPP
b12 grain name stop sweet	PVMPNPPP
b12 grain name with sauce	OVFPVPPP
b12 grain name with vegetable	OQLPTPPP
b12 grain part  egg	POZPFPPP
b12 grain part  grain	OMPTQPPP
b12 grain part  meat	PROPPPPP
b12 grain part  nut	PJVPPPPP
b12 grain part  sauce	PPJPVPPP
b12 grain part  vegetable	PUSPIPPP
b12 grain part with sauce	OWJPPPPP
b12 meat name  bean	PRJPTPPP
b12 meat name  cafe	PVOPKPPP
b12 meat name  cured	MLOPYPPP
b12 meat name  grain	NZJQNPPP
b12 meat name  potato	QUQNKPPP
b12 meat name  sandwich	SJKPYPPP
b12 meat name  soup	PHNP[PPP
b12 meat name  vegetable	NVNPOPPP
b12 meat name and cheese	PHOPYPPP
b12 meat name and egg	PVOPLPPP
b12 meat name and meat	PMOPUPPP
b12 meat name and sauce	PEPP[PPP
b12 meat name comma dish	P[JPLPPP
b12 meat name comma grain	O[HPNPPP
b12 meat name comma meat	PJPPWPPP
b12 meat name comma potato	PUNPOPPP
b12 meat name comma sweet	PVMPNPPP
b12 meat name comma vegetable	OQJPWPPP
b12 meat name with bread	PVKPOPPP
b12 meat name with dish	OZHPNPPP
b12 meat name with grain	OXJPOPPP
b12 meat name with potato	OQJPVPPP
b12 meat name with sauce	OTIPTPPP
b12 meat name with spice	POSPOPPP
b12 meat name with vegetable	OVJPRPPP
b12 meat part  meat	NUKPSPPP
b12 meat part  potato	OXMPLPPP
b12 meat part  sauce	ORGPYPPP
b12 meat part  vegetable	PZLPKPPP
b12 meat part and vegetable	NUOPOPPP
b12 meat part comma vegetable	PNSPOPPP
b12 meat part with grain	PVKPPPPP
b12 milk name  drink	PXOPIPPP
b12 milk name  fruit	O^JPIPPP
b12 milk name  sweet	SMLMWPPP
b12 milk name and sugar	PROPOPPP
b12 nut name  bread	MMOPYPPP
b12 nut name  dish	TLNPRPPP
b12 nut name  fruit	PYLPMPPP
b12 nut name  meat	QLMPVPPP
b12 nut name  milk	PJOPWPPP
b12 nut name  nut	OKSPTPPP
b12 nut name  sauce	OINO]PPO
b12 nut name  snack	UKOPSPPP
b12 nut name  sugar	PUNPNPPP
b12 nut name  sweet	NLKP\\PPP
b12 nut name comma sweet	PMMPWPPP
b12 potato name  bean	PXMPLPPP
b12 potato name  bread	L[NNMPPP
b12 potato name  potato	MQPOUOOO
b12 potato name  sauce	RYLOJPPP
b12 potato name  soup	PNNPTPPP
b12 potato name and vegetable	OTOPNPPP
b12 potato name comma dish	PYIPOPPP
b12 potato name comma sugar	PTNPNPPP
b12 potato name line vegetable	PUOPLPPP
b12 potato name with dish	OVJPSPPP
b12 potato name with drink	POSPNPPP
b12 potato name with fat	PTMPOPPP
b12 potato name with sauce	OMKPYPPP
b12 powder name  milk	PTLPPPPP
b12 sandwich name  bean	QRNOPPPP
b12 sandwich name  bread	NJSSRPPP
b12 sandwich name  cafe	SYNPGPPP
b12 sandwich name  cured	LLWSPPPP
b12 sandwich name  drink	PXMOLPPP
b12 sandwich name  egg	NLZPLPPP
b12 sandwich name  fruit	RUOPKPPP
b12 sandwich name  meat	OM[OJPPP
b12 sandwich name  vegetable	LQRVLPPP
b12 sandwich name and cafe	OVPPKPPP
b12 sandwich name and drink	O[MPJPPP
b12 sandwich name and potato	OWOPLPPP
b12 sandwich name and sandwich	OJOO\\OOO
b12 sandwich name and vegetable	PVPPJPPP
b12 sandwich name colon bread	OLYPMPPP
b12 sandwich name comma cured	OJXPOPPP
b12 sandwich name comma potato	OTOPNPPP
b12 sandwich name with bean	PG[POPPP
b12 sandwich name with bread	OMVPOPPP
b12 sandwich name with cheese	RJRPSPPP
b12 sandwich name with cured	OF]PNPPP
b12 sandwich name with dish	PIXPOPPP
b12 sandwich name with fish	PKXPOPPP
b12 sandwich name with meat	OF]PNPPP
b12 sandwich name with potato	OXJPOPPP
b12 sandwich name with sauce	OORPRPPP
b12 sandwich name with soup	PWKPOPPP
b12 sandwich part  bread	NNRMVPPP
b12 sandwich part  cafe	UTLKPPPP
b12 sandwich part  cheese	OKWSMPPP
b12 sandwich part  cured	NLNSUPPP
b12 sandwich part  meat	POLPUPPP
b12 sandwich part  nut	PPMPSPPP
b12 sandwich part  sauce	NKTTOPPP
b12 sandwich part  spice	PNWPLPPP
b12 sandwich part  vegetable	OKTPSPPP
b12 sandwich part and bread	OKWPOPPP
b12 sandwich part and cafe	PVKPOPPP
b12 sandwich part and cured	PLTPPPPP
b12 sandwich part and drink	OYHPPPPP
b12 sandwich part and milk	PVKPPPPP
b12 sandwich part and potato	OUNOOPPP
b12 sandwich part and sauce	OIYOQPOO
b12 sandwich part comma cheese	PKWPOPPP
b12 sandwich part comma sauce	OLWPOPPP
b12 sandwich part comma vegetable	OLWPOPPP
b12 sandwich part in bread	PHZPOPPP
b12 sandwich part line sauce	PKVPPPPP
b12 sandwich part on bread	OIZPNPPP
b12 sandwich part with sauce	PKWPOPPP
b12 sandwich part with vegetable	PQQPOPPP
b12 sauce name  drink	LURPMPPP
b12 sauce name  egg	PVOPLPPP
b12 sauce name  fish	ORLPSPPP
b12 sauce name  fruit	LYMPNPPP
b12 sauce name  grain	OPKOWPPP
b12 sauce name  nut	PMOPUPPP
b12 sauce name  sandwich	OIMP[PPP
b12 sauce name  sweet	QMIPYPPP
b12 sauce name and sauce	OLNPZPPP
b12 sauce name and snack	PWNPLPPP
b12 sauce name comma drink	OYKPMPPP
b12 sauce name comma sauce	PFOP\\PPP
b12 shake name  sweet	PMYPJPPP
b12 shake name with drink	PHXPPPPP
b12 shake name with fruit	PJXPOPPP
b12 shake name with milk	PKVPOPPP
b12 shake name with nut	PJVPPPPP
b12 shake name with powder	PHYPPPPP
b12 shake name with sauce	PKVPOPPP
b12 shake name with sugar	PJVPPPPP
b12 shake name with vegetable	PKWPOPPP
b12 shake part  nut	PLTPQPPP
b12 shake part  powder	POIPXPPP
b12 shake part and drink	SIUPOPPP
b12 shake part and fruit	OYIPPPPP
b12 shake part and milk	PKWPPPPP
b12 shake part comma drink	PORPPPPP
b12 shake part comma fruit	PLUPPPPP
b12 shake part comma nut	PLTPPPPP
b12 snack name  alcohol	OWOPKPPP
b12 snack name  cafe	SYNOHPPP
b12 snack name  drink	O[NPIPPP
b12 snack name  nut	TQNMOPPP
b12 snack name  snack	MJYOUONO
b12 snack name  sugar	OMKPXPPP
b12 snack name  yogurt	OZLPKPPP
b12 snack name and cheese	QSPPMPPP
b12 snack name in fat	OMRPSPPP
b12 snack name with cheese	N\\JPMPPP
b12 snack name with nut	PVMPNPPP
b12 snack name with sauce	OZJPNPPP
b12 snack name with sugar	NYKPOPPP
b12 snack part and snack	ONLPXPPP
b12 soup name  bread	OWOOLPPP
b12 soup name  cafe	PWOPJPPP
b12 soup name  dish	POUQLPPP
b12 soup name  egg	OVPPLPPP
b12 soup name  grain	QTQPHOSO
b12 soup name  meat	NNVPNPPP
b12 soup name  potato	PJOPWPPP
b12 soup name  soup	RISSQOOO
b12 soup name  sweet	TTMPJPPP
b12 soup name  vegetable	NWSOIPPP
b12 soup name and bread	NZOPJPPP
b12 soup name and dish	OWOPKPPP
b12 soup name and grain	OYOPIPPP
b12 soup name colon soup	OLYPMPPP
b12 soup name comma soup	QLVPNPPP
b12 soup name in soup	NNSPQPPP
b12 soup name madewith bean	ONTPOPPP
b12 soup name stop grain	PLUPOPPP
b12 soup name with bread	OYKPNPPP
b12 soup name with dish	RNRPOPPP
b12 soup name with fruit	WKNPPPPP
b12 soup name with grain	NSQPMQPP
b12 soup name with other	PIXPPPPP
b12 soup name with potato	PNRPPPPP
b12 soup name with spice	OKXPNPPP
b12 soup name with sweet	PLTPPPPP
b12 soup part  egg	LK^QKPPP
b12 soup part  sauce	POIPYPPP
b12 soup part  soup	SLMMXPPP
b12 soup part  vegetable	OOVPMPPP
b12 soup part and dish	NPVONPOP
b12 soup part and grain	PTMPPPPP
b12 soup part comma bread	PXHPPPPP
b12 soup part comma meat	PJVPPPPP
b12 spice name  cafe	PGOP[PPP
b12 spice name  cereal	PKOPVPPP
b12 spice name  dish	PLOPUPPP
b12 spice name  drink	PLOPVPPP
b12 spice name  grain	PMPPSPPP
b12 spice name  meat	PLNPWPPP
b12 spice name  sauce	PMOPTPPP
b12 spice name  spice	OINPZPPP
b12 spice name  sweet	QJOPWPPP
b12 spice name  vegetable	PPMPSPPP
b12 sugar name  bread	PJOPWPPP
b12 sugar name  cafe	QNOPRPPP
b12 sugar name  fat	PKOQUPPP
b12 sugar name  meat	PJNPXPPP
b12 sugar name  sauce	PLOPTPPP
b12 sugar name  sweet	YNMPMPPP
b12 sugar name and sugar	PHPOYPPP
b12 sweet name  bean	OJZPNPPP
b12 sweet name  bread	PNMPVPPP
b12 sweet name  cheese	LUROOPPP
b12 sweet name  cured	UROLNPPP
b12 sweet name  dish	SJMPVPPP
b12 sweet name  egg	SKWOLPPP
b12 sweet name  fruit	OLYPLPPP
b12 sweet name  milk	USLNPPOO
b12 sweet name  nut	OH]PMPPP
b12 sweet name  sugar	NIUSQPPP
b12 sweet name  sweet	NHVPWOOO
b12 sweet name  vegetable	TPPPLPPP
b12 sweet name  yogurt	PLUPOPPP
b12 sweet name and cafe	N]MOJOOO
b12 sweet name and dish	PNOPTPPP
b12 sweet name and vegetable	OUPPLPPP
b12 sweet name comma cafe	OZKPMPPP
b12 sweet name comma dish	PSPPNPPP
b12 sweet name comma fish	OXJPOPPP
b12 sweet name comma meat	OUPPLPPP
b12 sweet name comma sauce	PWLPNPPP
b12 sweet name comma soup	P\\IPLPPP
b12 sweet name in sweet	NMWOQOOO
b12 sweet name madewith fruit	PMSPPPPP
b12 sweet name madewith sauce	PMXPLPPP
b12 sweet name stop dish	OXLPNPPP
b12 sweet name stop meat	PWJPOPPP
b12 sweet name with cafe	ORQPNPPP
b12 sweet name with egg	PMSPPPPP
b12 sweet name with fat	NWPPMPPP
b12 sweet name with fruit	NTQPNPPP
b12 sweet name with milk	OVIOUOOO
b12 sweet name with sauce	OYNPKPPP
b12 sweet name with spice	XMLPOPPP
b12 sweet name with sugar	NOTOQOOO
b12 sweet part  cafe	OXGPRPPP
b12 sweet part  cured	PNKPWPPP
b12 sweet part  egg	PNVPLPPP
b12 sweet part  grain	PNQPQPPP
b12 sweet part  sweet	NMUNSPPP
b12 sweet part and egg	PIXPPPPP
b12 sweet part and nut	OMWPNPPP
b12 sweet part and sugar	OLYPNPPP
b12 sweet part comma cafe	PMTPPPPP
b12 sweet part comma milk	PMSPPPPP
b12 sweet part comma sugar	OLWPOPPP
b12 sweet part in sweet	OMXOMPPP
b12 undefined name  alcohol	REMP]PPP
b12 undefined name  bean	OIMP]PPP
b12 undefined name  bread	NPMPWOOP
b12 undefined name  cafe	MDQO_POP
b12 undefined name  cereal	OELPbPOP
b12 undefined name  cheese	OHRPYPPP
b12 undefined name  cured	OISPUPPP
b12 undefined name  dish	NGPO_POO
b12 undefined name  drink	NIROXPOP
b12 undefined name  egg	OEMP\`PPP
b12 undefined name  fish	SKKPWPPP
b12 undefined name  fruit	MKOPZPOP
b12 undefined name  grain	PNROSOOO
b12 undefined name  meat	PISOWOOO
b12 undefined name  milk	OGMP]PPP
b12 undefined name  nut	OEKQbPOP
b12 undefined name  potato	OLNPXPPP
b12 undefined name  powder	OJOPYPPP
b12 undefined name  sandwich	POROROOP
b12 undefined name  sauce	OMMPXPPP
b12 undefined name  shake	OHNP\\PPP
b12 undefined name  snack	OIRPWPOP
b12 undefined name  soup	OJOQXPPP
b12 undefined name  spice	NMUPRPPP
b12 undefined name  sugar	NERO\\PPP
b12 undefined name  sweet	NFOOaOOO
b12 undefined name  vegetable	OGTPXPOP
b12 undefined name  yogurt	PLNPWPPP
b12 undefined name and cheese	PIPPXPPP
b12 undefined name and fruit	OYOPIPPP
b12 undefined name and vegetable	PLOPUPPP
b12 undefined name comma dish	OZKPLPPP
b12 undefined name comma meat	OQWPIPPP
b12 undefined name comma sweet	OYLPNPPP
b12 undefined name with cured	PJWPPPPP
b12 undefined name with dish	OLUPPPPP
b12 undefined name with drink	PKXPMPPP
b12 undefined name with fish	OXKPNPPP
b12 undefined name with fruit	OOUPNPPP
b12 undefined part  dish	POYPIPPP
b12 undefined part  drink	VOLNRPPP
b12 undefined part  sauce	ONYOMPPP
b12 undefined part  soup	POKOWPPP
b12 undefined part and cheese	PKWPNPPP
b12 undefined part and vegetable	OJYPOPPP
b12 undefined undefined  bread	QUNOONPP
b12 undefined undefined  dish	RWNOOMOO
b12 undefined undefined  egg	MXNPONPP
b12 undefined undefined  fruit	QTOOOOOO
b12 undefined undefined  meat	RVMONNPO
b12 undefined undefined  milk	PUNOONPP
b12 undefined undefined  sandwich	PXNONMOO
b12 undefined undefined  shake	LZOPOMPP
b12 undefined undefined  snack	PWOOONOO
b12 undefined undefined  soup	RUOOONOO
b12 undefined undefined  sweet	STOONOOO
b12 undefined undefined  vegetable	QSOPOOPP
b12 undefined undefined colon cured	PQOPPPPP
b12 undefined undefined colon egg	MUNPPPPP
b12 undefined undefined colon meat	NXLPPPPP
b12 undefined undefined comma cereal	KXOPOPPP
b12 undefined undefined comma drink	KXNPPPPP
b12 undefined undefined comma fish	JYNPPPPP
b12 undefined undefined comma fruit	MUOPPPPP
b12 undefined undefined comma meat	LXNPPOPP
b12 undefined undefined comma sandwich	LXNPOPPP
b12 undefined undefined comma soup	MXNOOOPO
b12 undefined undefined comma sweet	QSNPOPPP
b12 undefined undefined in sweet	LXOPOPPP
b12 undefined undefined on dish	LUOPPPPP
b12 undefined undefined stop dish	K\\MOOOPP
b12 undefined undefined stop sandwich	MYNOOOPP
b12 undefined undefined stop sweet	LYNOOOOP
b12 undefined undefined stop yogurt	VKOPPPPP
b12 undefined undefined with soup	MWNOOPPP
b12 undefined undefined with spice	ULOPPPPP
b12 vegetable name  alcohol	OZMPJPPP
b12 vegetable name  bread	SRKQPPPP
b12 vegetable name  cafe	PYNPIPPP
b12 vegetable name  dish	RNKOUPPP
b12 vegetable name  egg	OPLPUPPP
b12 vegetable name  fruit	OUNPNPPP
b12 vegetable name  grain	QVHPQQOP
b12 vegetable name  meat	OPMPUPPP
b12 vegetable name  nut	PWNPLPPP
b12 vegetable name  potato	VKMLWPPP
b12 vegetable name  sandwich	MILP_PPP
b12 vegetable name  sauce	NVMPPPOO
b12 vegetable name  snack	VQMPLPPP
b12 vegetable name  spice	PXMPKPPP
b12 vegetable name  sugar	PUOPLPPP
b12 vegetable name  sweet	OXIPPPPP
b12 vegetable name  vegetable	OPOOUPOP
b12 vegetable name  yogurt	PZNPHPPP
b12 vegetable name and meat	PVOPLPPP
b12 vegetable name and potato	NVNOPOOO
b12 vegetable name and soup	PKPPUPPP
b12 vegetable name comma bean	PWNPLPPP
b12 vegetable name comma cheese	PUJPQPPP
b12 vegetable name comma dish	OUKPQPPP
b12 vegetable name comma meat	TQOPMPPP
b12 vegetable name in sauce	QNNPSPPP
b12 vegetable name on bread	OQJPWPPP
b12 vegetable name stop sauce	PKOPVPPP
b12 vegetable name with bean	PSOPOPPP
b12 vegetable name with fat	OQLPVPPP
b12 vegetable name with grain	PMSPPPPP
b12 vegetable name with nut	PTNPOPPP
b12 vegetable name with sauce	O^GPNPPP
b12 vegetable part  nut	ONUOPPPP
b12 vegetable part  vegetable	OMSPQPPP
b12 vegetable part and sauce	OKYPNPPP
b12 yogurt name  cafe	PVOPKPPP
b12 yogurt name  cereal	LWNSLPPP
b12 yogurt name  nut	PWMPLPPP
b12 yogurt name  sweet	OQUPKPPP
b12 yogurt name  yogurt	OHWOVOOO
b12 yogurt part  cereal	POWPKPPP
b13 alcohol name 	LMXOPPOP
b13 alcohol name and	NMNO\\OOO
b13 alcohol name with	VGUPNPPP
b13 alcohol part 	OMWPNPPP
b13 alcohol part and	OJ[PLPPP
b13 alcohol part comma	OLXPNPPP
b13 bread name 	NJWOSOOO
b13 cafe name 	NH[OTONO
b13 cafe name madewith	OMYPLPPP
b13 cafe name with	NG\`ONOOO
b13 cafe part 	MIURUOOO
b13 cafe part and	PNSPQPPP
b13 cafe part with	OOTPOPPP
b13 cereal name 	NKVOWNNO
b13 cereal name with	OGbPIPPP
b13 cereal part 	PKQPUPPP
b13 cereal part and	PLTPPPPP
b13 cereal part comma	PHYPPPPP
b13 cereal part line	PIWPPPPP
b13 cured name 	NNMOYOOO
b13 dish name 	NG\\QTNNN
b13 dish name and	NVNORNOO
b13 dish name colon	NH\`OLOOO
b13 dish name comma	OE[PRPPP
b13 dish name in	MJQOZPPP
b13 dish name madewith	PGYPRPPP
b13 dish name on	MJVOUPOO
b13 dish name with	MK]NRNOO
b13 dish part 	NFYQUOOO
b13 dish part and	NF^OPOOO
b13 dish part colon	PJWPOPPP
b13 dish part comma	O=kOMOOO
b13 dish part in	QEZPPPPP
b13 dish part line	PF\\POPPP
b13 dish part on	OIYPQPPP
b13 dish part stop	PVLPOPPP
b13 dish part with	NI^OMPPP
b13 drink name 	ILZOTOOO
b13 drink name madewith	PNTPOPPP
b13 drink name with	OE\\POPPP
b13 drink part 	QOINZPPP
b13 drink part and	PLVPOPPP
b13 egg name 	LMYOPOOO
b13 egg name madewith	OOTPOPPP
b13 egg name with	PNVPMPPP
b13 egg part and	OJYPMPPP
b13 egg part comma	PIXPPPPP
b13 egg part in	OLXPNPPP
b13 fish name with	OKWPOPPP
b13 fruit name 	TDROXPOP
b13 fruit name comma	PLUPOPPP
b13 fruit part 	ONWPLPPP
b13 grain name 	OISOWOOO
b13 grain part 	OMOTQPPP
b13 meat name comma	NNRPRPPP
b13 meat name in	LMXPOPPP
b13 nut name 	OIMP\\PPP
b13 potato name 	OQMOUQNO
b13 potato name madewith	POTPMPPP
b13 sandwich name 	LHXQUOPO
b13 sandwich name and	OLNOZOOO
b13 sandwich name comma	RHXPOPOP
b13 sandwich name madewith	OKZPNPPP
b13 sandwich name on	OH\`OMOOO
b13 sandwich name with	PF_OMOOP
b13 sandwich part 	NLQNXPPP
b13 sandwich part and	OLTPRPPP
b13 sandwich part comma	OKXPOPPP
b13 sandwich part in	OH[PNPPP
b13 sandwich part line	PJWPPPPP
b13 sandwich part on	NG_PNPPP
b13 sandwich part with	OLWPNPPP
b13 sauce name and	OJPPYPPP
b13 shake name madewith	PMXPMPPP
b13 shake name with	PMUPOPPP
b13 shake part comma	PKVPOPPP
b13 snack name 	OJXOSOOO
b13 snack name in	PLUPPPPP
b13 soup name 	PIYSMOOO
b13 soup name colon	OKXPNPPP
b13 soup name comma	QOVPLPPP
b13 soup name in	NNSPTPPP
b13 soup name stop	OKXPOPPP
b13 soup name with	OJ[PNPPP
b13 soup part 	PLROVOOO
b13 sweet name 	PGUOYONO
b13 sweet name colon	PHZPOPPP
b13 sweet name comma	OCXPVPPP
b13 sweet name in	OKUPRPPP
b13 sweet name madewith	PJYPNPPP
b13 sweet part 	PKROTPPP
b13 sweet part and	OKYPNPPP
b13 sweet part comma	OD\`OOOOO
b13 sweet part in	MPWONPOP
b13 sweet part with	OPRPPPPP
b13 vegetable name 	MH[OSOOP
b13 vegetable name and	PIOPZPPP
b13 vegetable part 	OKSPSPPP
b13 vegetable part comma	PIYPOPPP
b13 yogurt name 	MKWOUONO
b13 yogurt name with	OJUPTOPP
b2 absent name  	MOLO[PNO
b2 absent name  and	OJN^LQOP
b2 absent name  comma	UMOSMQRM
b2 absent name  with	OXNNNQOO
b2 absent undefined undefined 	OOPPRPPP
b2 after name  	ZUPODORL
b2 after name  and	O[HNLTRN
b2 after name  colon	NMXOLNVN
b2 after name  comma	XXMNINPN
b2 after name  line	M]JOMQQN
b2 after name  madewith	OF\\POPPP
b2 after name  on	XMQOMPNO
b2 after name  stop	VVMNMONN
b2 after name  with	L\\QNLPOO
b2 after name and and	N]JOMOOO
b2 after name colon colon	P[HPNPPP
b2 after name colon comma	OVKPPROO
b2 after name comma comma	N\`IOMPNO
b2 after name line line	Q\\JOMQNO
b2 after name stop 	[MOONLQO
b2 after name stop line	\\LMPMNPP
b2 after name stop stop	NZLONPOO
b2 after name with with	N\\JONPPP
b2 after part  	RH[PLPQO
b2 after part  line	NWNPNPPP
b2 after part colon colon	PKUPPPPP
b2 after part colon comma	NC\`PPPPP
b2 before name  	OaLNIQNN
b2 before name  and	ThBNJONN
b2 before name  colon	OCaPOPPP
b2 before name  comma	QZONLOOO
b2 before name  in	RTQONMOO
b2 before name  line	NcGONMOO
b2 before name  madewith	P?dPNQOP
b2 before name  on	PUOONPPP
b2 before name  stop	O]HOOPPP
b2 before name  with	PWUNKNNN
b2 before name and and	MfBONOOO
b2 before name and comma	PVKPPPPP
b2 before name and with	O[GPOPPP
b2 before name colon and	OWKPOPPP
b2 before name colon colon	OXKPOPPP
b2 before name colon comma	PZIPOPPP
b2 before name comma and	S\\IOMNOO
b2 before name comma comma	NhAONOOO
b2 before name comma with	NZLONOOO
b2 before name line line	Ni?ONOOO
b2 before name on with	OZJOOPPP
b2 before name stop and	IeGONPOO
b2 before name stop stop	NdCONOOO
b2 before name with 	O]IONPOP
b2 before name with and	Q\`EOMPOO
b2 before name with comma	SWKONOOO
b2 before name with line	NVLPPPPP
b2 before part  	NJZPOPPP
b2 before part  and	NLYPOPPP
b2 before part  colon	PULPOPPP
b2 before part  with	NXMPNPPP
b2 before part colon 	PF[PPPPP
b2 before part colon and	NH\\POPPP
b2 before part colon comma	P=fPOPPP
b2 before part colon line	PC^POPPP
b2 before part colon stop	M[JPOPPP
b2 before part colon with	PMTPPPPP
b2 before part comma 	PIWPPPPP
b2 before part comma and	PGZPPPPP
b2 before part comma comma	PYIPOPPP
b2 before part in with	LZLPOPPP
b2 before part line line	PHYPPPPP
b2 before part madewith 	PJVPPPPP
b2 before part madewith and	O@bPOPPP
b2 before part madewith comma	RFZPOPPP
b2 before part madewith on	PJWPPPPP
b2 before part on and	POSPPPPP
b2 before part with 	NNXOOPPP
b2 before part with and	JP\\ONOOO
b2 before part with line	O\\EPPPPP
b2 before part with stop	NYKPOPPP
b2 before part with with	OVLPOPPP
b2 before undefined undefined 	R_KNKPNM
b2 before undefined undefined and	PWLPOPPP
b2 before undefined undefined colon	N\\IOOPPP
b2 before undefined undefined comma	L_LOMOOO
b2 before undefined undefined in	XLOOOPPP
b2 before undefined undefined stop	M_KOMNOO
b2 before undefined undefined with	UUKONQOO
b2 name name  	OQNIcJVH
b2 name name  and	PPEL\`WLM
b2 name name  colon	RC\\MYMPL
b2 name name  comma	QMVK[KPJ
b2 name name  in	^ISNOMNN
b2 name name  line	WVLNLTLN
b2 name name  madewith	LAiNQQMN
b2 name name  on	YKNN[IMN
b2 name name  stop	UQMNVNNM
b2 name name  with	LYTKSSJL
b2 name name and 	SBMOdMJT
b2 name name and and	RSLOMUOO
b2 name name and colon	OPQPPPKU
b2 name name and comma	]NKOJNLW
b2 name name and in	\\LLONOOO
b2 name name and on	[QKONNOO
b2 name name and with	MYOOLQOO
b2 name name colon 	MRIOSOXO
b2 name name colon and	NWNPNPOP
b2 name name colon colon	OSNOMSTM
b2 name name colon comma	L[MOMSPN
b2 name name colon with	OXKPOPPP
b2 name name comma 	LHLM\`J\\M
b2 name name comma and	NXINRUNN
b2 name name comma comma	MhDNFWNN
b2 name name comma in	SJQOUOOO
b2 name name comma on	\\MMOPNNO
b2 name name comma with	MTLOVQOO
b2 name name in 	JKQP\\PPP
b2 name name in with	NWOPMPPP
b2 name name line 	OEINcLWO
b2 name name line and	OLNOZPOO
b2 name name line comma	QOROMLNW
b2 name name line line	NeENIUMN
b2 name name on 	NLMOYROO
b2 name name on and	OMPPQTOP
b2 name name on comma	PKZPLPPP
b2 name name on with	JYJOQTOO
b2 name name stop 	MHMNcLSM
b2 name name stop and	NPLORTRO
b2 name name stop colon	NOOOOMZM
b2 name name stop in	YLLOROOO
b2 name name stop line	UPOPPMOP
b2 name name stop stop	OfFNHSLN
b2 name name stop with	M\\JOQOOO
b2 name name with 	RGINdMJU
b2 name name with and	NgHMFRQM
b2 name name with comma	ZQPNIQKR
b2 name name with in	YNQOLOOO
b2 name name with on	\\MMOOONO
b2 name name with with	QPJPVPPP
b2 part part  	NJXNYLOO
b2 part part  and	OKVNWNOO
b2 part part  colon	RUKPOPOP
b2 part part  comma	PRQOKNPT
b2 part part  in	\\MNOMNPO
b2 part part  line	NZJOMTOO
b2 part part  stop	TPLPNSLT
b2 part part  with	M_KOKQOO
b2 part part colon 	OGSN]NPN
b2 part part colon and	MKZOPPOO
b2 part part colon colon	ROTOMOMS
b2 part part colon comma	KGfNKSNN
b2 part part colon in	OJYPNPPP
b2 part part colon line	NDbOMQOO
b2 part part colon stop	LRUOKNRS
b2 part part colon with	NI]PLQPP
b2 part part comma 	MJONbNNN
b2 part part comma and	KH[NTQNO
b2 part part comma comma	QJ[PGKTT
b2 part part comma in	RKUOOROO
b2 part part comma madewith	NNWPMPPP
b2 part part comma on	QJVPSMOP
b2 part part comma with	OJ^OLOOO
b2 part part in 	OJMO[OOQ
b2 part part in and	TG\`OINOP
b2 part part in comma	TPOONNJW
b2 part part in with	NVNONTNO
b2 part part line line	OH[OOQOP
b2 part part madewith 	KGSO]QMP
b2 part part madewith and	LCkOJPNO
b2 part part madewith comma	RLXOLOOQ
b2 part part madewith line	OWJPOQPP
b2 part part madewith on	RMVOKROO
b2 part part madewith with	NYIPOQPP
b2 part part on 	QMKOYPPO
b2 part part on and	OKYPNPPP
b2 part part on comma	OOPPPPLV
b2 part part on with	HM_PNPPP
b2 part part stop and	OJXPOPPP
b2 part part stop comma	PIXPOPLT
b2 part part stop stop	UMVOLPOO
b2 part part stop with	OKWPOPPP
b2 part part undefined 	MNOOYNQO
b2 part part undefined and	OKYPNPPP
b2 part part with 	RCWMZOMP
b2 part part with and	QP_NHONN
b2 part part with comma	QNXNJMRQ
b2 part part with in	[KNOMQOO
b2 part part with with	OXJPOPPP
b2 talk name  	fISV>JWI
b2 talk name  and	\`PHNIRPN
b2 talk name  colon	^LUMLNKN
b2 talk name  comma	XIRNJK\\N
b2 talk name  in	XPXNKLMN
b2 talk name  line	PXLONQOO
b2 talk name  madewith	PIYPOPPP
b2 talk name  on	aMNNLLON
b2 talk name  stop	SJUMKM\\M
b2 talk name  with	TTXMIOMN
b2 talk name and 	eLKNHJJZ
b2 talk name comma 	^NNLKNUM
b2 talk name in 	SOOPONVM
b2 talk name line 	UNNULPMQ
b2 talk name on 	YPPNLMSM
b2 talk name stop 	\\NNLLPQN
b2 talk name stop stop	M_IOLPPP
b2 talk name with 	_KJTIKLW
b2 talk name with with	NVNPMPPP
b2 talk part  	XJSWGKPR
b2 talk part colon 	VISSKOKU
b2 talk part colon in	LJ\\POPPP
b2 talk part colon with	NMXOOPPP
b2 talk part comma 	UJYSGOPQ
b2 talk part comma in	JHaOOPPP
b2 talk part comma with	PK[OOMOP
b2 talk part in 	TNUONOMQ
b2 talk part madewith 	PNWPKOQO
b2 talk part madewith with	OTNPPPPP
b2 talk part on 	RLMXNPPP
b2 talk part with 	ZMPSHNMS
b2 talk part with and	IUSOORPP
b2 talk part with in	PLYOOOON
b2 talk part with in ,	PPOPPNVO
b2 talk part with line	OUMPOPPP
b2 talk part with with	OJXPPPPP
b2 talk undefined undefined 	bQKKJUJN
b2 talk undefined undefined and	]QLNMONO
b2 talk undefined undefined colon	UVKNMQMP
b2 talk undefined undefined comma	VVJMLVLP
b2 talk undefined undefined in	^PMOMMNO
b2 talk undefined undefined on	XPMOMTNO
b2 talk undefined undefined stop	XQKNMWMM
b2 talk undefined undefined with	UWJNLSNO
b2 undefined undefined undefined 	TWKMJYKO
b2 undefined undefined undefined colon	XPPPOKOP
b2 undefined undefined undefined on	YNOPNMOP
b2 undefined undefined undefined stop	TNOPNRPP
b2 undefined undefined undefined with	YIOPOPPP
b2 whole name  	XONOLLRQ
b2 whole name  with	XMOPPNPP
b2 whole name and 	VMMPNPNT
b2 whole name with 	SOOPNONT
b2 whole part  	SOOPOPLU
b2 whole part comma 	OPPPOPMV
b2 whole part with 	NPPPOPLX
b2 whole undefined undefined 	bFOOOKOQ
b2 whole undefined undefined comma	\\MOOOMNN
b3 name   #0/00	OMPNKPZP
b3 name   #0/000	XONONPOP
b3 name   #01	PNNNJTZN
b3 name   #02	QNPNPPUN
b3 name   #04	RMQNQMUN
b3 name   #exact	QOOOQQTL
b3 name   #unit	PNPOORUM
b3 name   #w0	ONONNNZP
b3 name   #w1	SNOOOOUO
b3 name   #w5	UOOPOOOP
b3 name   #x2	NOOPNPVP
b3 name   alcohol(-	QNNPTPPP
b3 name   aunit	OONNOPYN
b3 name   bean(-	NTRQLPOP
b3 name   bread()	RMKOYPOO
b3 name   bread(-	PTJNUPOP
b3 name   cafe(-	NNMOYPOP
b3 name   cafe--	NNKO^ONO
b3 name   cereal(-	PKJP\\PPP
b3 name   chatter	QOROTOMN
b3 name   cured(-	ORTPLPPP
b3 name   cured-)	OHOPZPPP
b3 name   detail	POVROOMN
b3 name   dish()	UMLPTOOO
b3 name   dish(-	SLMOWPOO
b3 name   drink()	PULQOPPP
b3 name   drink(-	NXLOPPOP
b3 name   egg(-	PTIPTPPP
b3 name   energy	OMONQO^H
b3 name   fat()	NUJTPPOP
b3 name   fat(-	PWLPMPPP
b3 name   fish()	TMQOOPPP
b3 name   fish-)	OFNP_POP
b3 name   food1	RNRQRONO
b3 name   fruit(-	OTQPMPOP
b3 name   fruit-)	OMOPUPPP
b3 name   grain-)	THOPWPPP
b3 name   measure	RNPOQPTM
b3 name   milk()	MVKQRPPP
b3 name   milk(-	OYMOOOOO
b3 name   potato-)	PEOP]PPP
b3 name   sandwich()	SFKO^POP
b3 name   sandwich(-	OLROWOOO
b3 name   sauce()	NVMROOOO
b3 name   sauce(-	QVLTKPOP
b3 name   sauce-)	TGOPXPPP
b3 name   seller	SKSOTPNO
b3 name   shake()	QJMPYPPP
b3 name   soup--	OONPUPPP
b3 name   spice(-	POVPMPPP
b3 name   sweet()	THTOTOOO
b3 name   sweet(-	RJPOWOOO
b3 name   unknown1	RMTOTONO
b3 name   unknown2	QORNTONO
b3 name   vegetable()	OWOPMPOP
b3 name   vegetable(-	OYKPOPOO
b3 name   vegetable-)	OORPQPPP
b3 name   vegetable--	NNNPYOOP
b3 name   yogurt()	RQQONPPP
b3 name   yogurt(-	PRPPOPPP
b3 name  and #01	KOOOM_MO
b3 name  and #w1	KPPPNZOO
b3 name  and bread()	PSMPPPPP
b3 name  and cafe()	N[OOKOPP
b3 name  and cafe(-	O_NOGOOO
b3 name  and cured(-	PLPPUPPP
b3 name  and detail	TQJOTOOO
b3 name  and dish()	OTNOPPPP
b3 name  and dish(-	OMNPXPPP
b3 name  and food2	UOKOUOOO
b3 name  and food3	MUKOVOOO
b3 name  and grain-)	PLNPWPPP
b3 name  and measure	NMOONXSO
b3 name  and meat()	XRLPLPPP
b3 name  and meat(-	PTOPMPPP
b3 name  and milk()	PVPPKPPP
b3 name  and potato()	OVOPNPPP
b3 name  and potato(-	OWNPNOPP
b3 name  and sandwich(-	PJOPXPPP
b3 name  and sauce()	NPMQTOPP
b3 name  and sauce(-	OKLTXOOO
b3 name  and shake()	PVPPJPPP
b3 name  and snack(-	PZOPHPPP
b3 name  and soup()	PWPPJPPP
b3 name  and sugar()	RMOQRPPP
b3 name  and sweet()	TUKRMOOO
b3 name  and sweet-)	OPOOTOOO
b3 name  and unknown3	SSMOQOOO
b3 name  and vegetable()	NUMPROOO
b3 name  and vegetable(-	ONNPUPPP
b3 name  and yogurt()	MZOPKPPP
b3 name  colon #exact	OPOPSMWL
b3 name  colon #unit	NPNPUQQN
b3 name  colon alcohol()	ONWPLPPP
b3 name  colon bean()	PNXPLPPP
b3 name  colon bread(-	OMZPLPOO
b3 name  colon cured()	LN\\PLPPP
b3 name  colon detail	TKXOMOOO
b3 name  colon dish(-	PLWPNPPP
b3 name  colon egg()	PLZPKPPP
b3 name  colon energy	NNMONO^K
b3 name  colon fish()	PMUPOPPP
b3 name  colon fish(-	OLXONPPP
b3 name  colon fruit()	OJ]PJPPP
b3 name  colon grain()	OKZONPPP
b3 name  colon grain(-	OM[OLOOO
b3 name  colon measure	WPSPMMNO
b3 name  colon meat(-	OLYPMPPP
b3 name  colon nut()	ONYPLPPP
b3 name  colon powder()	OOWPLPPP
b3 name  colon snack()	PONPSPPP
b3 name  colon sweet()	NMZPKPPP
b3 name  colon unknown1	VOQPKPPP
b3 name  colon unknown3	PLYOLPOP
b3 name  comma #02	LOOONOYO
b3 name  comma #05	WOOOOONO
b3 name  comma #exact	MOOONP^I
b3 name  comma #unit	RORONLVM
b3 name  comma #w0	QNOOQOTO
b3 name  comma alcohol()	NNXPLPPP
b3 name  comma aunit	QOOONOVO
b3 name  comma cafe(-	OMWPOPPP
b3 name  comma chatter	QNSNTONO
b3 name  comma cheese()	NMMPYPPP
b3 name  comma cheese(-	PSLPRPPP
b3 name  comma detail	RKQOVOOO
b3 name  comma dish()	OWOPLPPP
b3 name  comma energy	OOOONP[L
b3 name  comma fish()	OTRPLPPP
b3 name  comma fish(-	OYLONPOP
b3 name  comma measure	TOROSLOO
b3 name  comma milk(-	OXMPLPOP
b3 name  comma potato()	ORQPOPPP
b3 name  comma sandwich(-	OVPPLPPP
b3 name  comma shake()	PVLPNPPP
b3 name  comma snack()	SVNPJPPP
b3 name  comma sweet(-	N\\KONOOO
b3 name  comma unknown1	PNNOVOOO
b3 name  comma unknown2	RMXOMOOO
b3 name  comma unknown3	STROLOOO
b3 name  comma vegetable(-	ORQPOPOP
b3 name  comma yogurt(-	OXLPNPPP
b3 name  in a	^PPPOEOP
b3 name  in alcohol()	WMMPOPPP
b3 name  in aunit	XPOPOOMO
b3 name  in bread()	NPTPNPPP
b3 name  in cafe()	SWGPOPPP
b3 name  in chatter	OOVOOPOO
b3 name  in detail	PUOONPPP
b3 name  in fat()	OPTPNPPP
b3 name  in food1	YNNPMPOP
b3 name  in food3	\\LLONPOP
b3 name  in fruit()	VMOPOPPP
b3 name  in measure	UPSPOKOO
b3 name  in sauce()	QSJPSPPP
b3 name  in soup()	NNVPOPPP
b3 name  in sugar()	MMSPTPPP
b3 name  in sweet()	PKXOOPOP
b3 name  in unknown2	XNNOOPOO
b3 name  in unknown3	_JLONPOO
b3 name  in yogurt()	OKWPPPPP
b3 name  line a	KPPPOWPP
b3 name  line alcohol()	OYIPOPPP
b3 name  line aunit	LPPPPWOP
b3 name  line bread()	OXKPNPPP
b3 name  line dish(-	OYMOMOOO
b3 name  line egg()	OVLPOPPP
b3 name  line measure	UNOPPRNO
b3 name  line milk()	PSNPPPPP
b3 name  line nut()	PULPOPPP
b3 name  line snack()	NZLONPPP
b3 name  line sweet()	OVLPOPPP
b3 name  line sweet(-	OYLOOOOO
b3 name  line vegetable()	OYKPNPPP
b3 name  madewith a	MPNPOWPP
b3 name  madewith bean()	PMWPMPPP
b3 name  madewith bean(-	OJXPOPPP
b3 name  madewith bread()	OLXPMPPP
b3 name  madewith cheese()	PMVPNPPP
b3 name  madewith detail	OMROVOOO
b3 name  madewith drink()	TMLPSPPP
b3 name  madewith egg()	OMVPOPPP
b3 name  madewith fish()	PLWPNPPP
b3 name  madewith food2	NNYPMPPP
b3 name  madewith food3	ONVPMPPP
b3 name  madewith fruit()	OKWPNPPP
b3 name  madewith grain()	OKYPMPPP
b3 name  madewith grain(-	PKUPOPPP
b3 name  madewith meat(-	PH[PNPPP
b3 name  madewith milk()	PNQPRPPP
b3 name  madewith milk(-	OKZOOOOO
b3 name  madewith nut()	OMZOLOPP
b3 name  madewith potato()	OMYPLPPP
b3 name  madewith powder(-	PLWPMPPP
b3 name  madewith sauce()	OLWPNPPP
b3 name  madewith sauce(-	PNIPZPPP
b3 name  madewith sweet()	PNVPNPPP
b3 name  madewith unknown3	LMZPOPPP
b3 name  madewith vegetable()	TMTPLPPP
b3 name  madewith yogurt()	PKYPMPPP
b3 name  on #05	UOOPOPOO
b3 name  on a	RPPPXHOP
b3 name  on bread()	MRNOVOOO
b3 name  on chatter	UNOOPPOO
b3 name  on food2	UMOORPOO
b3 name  on measure	YOMPOONO
b3 name  on sweet()	WMNPOPPP
b3 name  on unknown3	[KNONPPP
b3 name  on vegetable()	N]KPKPPP
b3 name  stop #exact	OPPPOQXJ
b3 name  stop #w0	LOOOON\`K
b3 name  stop chatter	\\LMOMPOO
b3 name  stop dish(-	OSSPMPPP
b3 name  stop food3	]NJONPOO
b3 name  stop sugar()	VONPNPPP
b3 name  stop sweet()	SQJPSPPP
b3 name  stop sweet(-	N_IOLOOO
b3 name  stop unknown2	XNNPNPOP
b3 name  with #01	OOOPOUOP
b3 name  with #02	MOOOOYNO
b3 name  with #03	NOOPOWNP
b3 name  with #exact	PPPPPUMP
b3 name  with #unit	RNOOOXKO
b3 name  with #w2	OMUPOSNP
b3 name  with a	UOOOMSOO
b3 name  with alcohol()	OQRPNPPP
b3 name  with asize	OOOOOVOO
b3 name  with aunit	POOOOWOO
b3 name  with cafe()	NXMPNPPP
b3 name  with cereal()	NVOPNPPP
b3 name  with cheese()	RSMOPOPP
b3 name  with drink()	OK^PJPPP
b3 name  with drink(-	PMVPNPPP
b3 name  with fat()	NWHPTPPP
b3 name  with fish(-	PMVPOPPP
b3 name  with food1	KTVOOOOO
b3 name  with food2	MRVNRNOO
b3 name  with food3	OWQONOOO
b3 name  with grain()	NTLOSPOP
b3 name  with milk(-	OQQOROOO
b3 name  with potato(-	OXKPOPPP
b3 name  with sandwich()	UIRPPPPP
b3 name  with sauce(-	OPOOWOOO
b3 name  with shake()	OMVPOPPP
b3 name  with snack()	OUNPOPPP
b3 name  with soup(-	PYIPNPPP
b3 name  with sugar()	MWNPPPPP
b3 name  with sweet()	VPNONOPP
b3 name  with sweet-)	OKNPZOPP
b3 name  with unknown3	KXSOMOOO
b3 name and  #01	NPWPQMNO
b3 name and  #02	VOOPONOO
b3 name and  #exact	NPPPONPV
b3 name and  #unit	LPOPPMMZ
b3 name and  #w0	MOOOSNOU
b3 name and  a	RPPPQLQP
b3 name and  bean()	PMOPTPPP
b3 name and  cafe()	WJOPPPPP
b3 name and  cafe(-	PLOPVPPP
b3 name and  cafe-)	OONPTPPP
b3 name and  chatter	UONOPOOO
b3 name and  detail	SNKOUPPP
b3 name and  dish()	VKNOSPPP
b3 name and  energy	OPPPOPHZ
b3 name and  food1	WOOOMPOO
b3 name and  food2	ONMPWPPP
b3 name and  grain()	VLOPSMOO
b3 name and  measure	QOVPRNHS
b3 name and  potato()	ULONRPPP
b3 name and  soup(-	PIOPXPPP
b3 name and  soup-)	PPOPRPPP
b3 name and  sugar()	OMOPUPPP
b3 name and  sweet()	[MNOLPPP
b3 name and  sweet(-	VNNPOPPP
b3 name and  unknown1	WOOPLPPP
b3 name and  unknown2	XOOPLPOO
b3 name and  unknown3	VMMSNPPO
b3 name and  vegetable()	RKNPVPPP
b3 name and and chatter	ZMNOMOPO
b3 name and and dish(-	PSOPOPPP
b3 name and and vegetable()	OZNPIPPP
b3 name and colon #exact	PPPPPPKU
b3 name and comma cafe(-	PULPOPPP
b3 name and comma chatter	VPNPNOPP
b3 name and comma detail	UTJPNPPP
b3 name and comma measure	QOOONSMT
b3 name and comma unknown1	YOOPIPPP
b3 name and comma unknown2	[NKPNPOO
b3 name and in unknown3	ZLLPOPPP
b3 name and with milk()	NVOPOPPP
b3 name and with sauce()	PULPOPPP
b3 name comma  #exact	OPPPOMYM
b3 name comma  #w0	OPPPNOXM
b3 name comma  chatter	XONPMPOP
b3 name comma  dish-)	QNKOXPOP
b3 name comma  dish--	ONKO[POO
b3 name comma  energy	NPPPOPWN
b3 name comma  grain()	VNOLQPPP
b3 name comma  sandwich-)	PMOPUPPP
b3 name comma  soup-)	NOMOXPOP
b3 name comma  sweet-)	OOOPSPPP
b3 name comma and a	MPPPOVOP
b3 name comma and bread()	OZLPKPPP
b3 name comma and fruit()	MXMPOPPP
b3 name comma and sauce()	N\\LOLPPP
b3 name comma and sauce(-	PWMPNPPP
b3 name comma and sweet-)	PLOPUPPP
b3 name comma and vegetable()	O\\MPHPPP
b3 name comma comma #exact	OOPOO\\IO
b3 name comma comma #unit	NMOOOVRO
b3 name comma comma bean(-	OVNONPOO
b3 name comma comma bread()	PWLPNPPP
b3 name comma comma bread(-	PVMPNPPP
b3 name comma comma chatter	YKOPOOPP
b3 name comma comma cheese()	PXLPMPPP
b3 name comma comma cured()	PUMPNPPP
b3 name comma comma dish()	PUMPOPPP
b3 name comma comma dish(-	O\\JOMOOO
b3 name comma comma food3	OUNPOPPP
b3 name comma comma fruit()	O[IPOPPP
b3 name comma comma measure	NLOOO[NO
b3 name comma comma meat()	PXJPOPPP
b3 name comma comma meat(-	PWNONOPP
b3 name comma comma milk(-	PWKPOPPP
b3 name comma comma sandwich(-	O^MOJOOO
b3 name comma comma sauce()	MZLPLPPP
b3 name comma comma sweet()	OXLPNPPP
b3 name comma comma sweet(-	N^LOMNOO
b3 name comma comma unknown3	MXNOOOOO
b3 name comma comma vegetable()	N_IPLPPP
b3 name comma with dish-)	PONPTPPP
b3 name comma with dish--	PKMO[OOO
b3 name in  chatter	LPSPSPPP
b3 name in  sauce()	OKOPXPPP
b3 name line  #exact	OOPPOOSR
b3 name line  #unit	PPPPOMVO
b3 name line  #w0	OOOONOXN
b3 name line  chatter	WOOPLPPP
b3 name line  detail	MONPWPPP
b3 name line  dish-)	OLLP[POP
b3 name line  food3	UKMPTPPP
b3 name line  vegetable()	PLOPUPPP
b3 name line comma detail	OPVPLPPP
b3 name line line #exact	OOPPPUNO
b3 name line line cafe(-	PTOPOPPP
b3 name line line detail	VLOPPPPP
b3 name line line dish(-	OVMPOPPP
b3 name line line meat()	PWJPPPPP
b3 name line line sauce(-	PUNPOPPP
b3 name line line sweet(-	OYMONOOO
b3 name line line unknown3	MXOOOOOO
b3 name line line vegetable()	PWKPOPPP
b3 name on  a	UPPPOLPP
b3 name on  chatter	WOOPLPPP
b3 name on comma chatter	OPTPMPPP
b3 name on with detail	MVOPOPPP
b3 name on with unknown3	KXNPPPPP
b3 name stop  #exact	NPPPNK^L
b3 name stop  #w1	QPPPTPMP
b3 name stop  cafe()	PNOPSPPP
b3 name stop  chatter	\\ONOJPOP
b3 name stop  dish-)	OMLPYPPP
b3 name stop  measure	MOPPQNWO
b3 name stop  spice()	PMOPTPPP
b3 name stop and fruit()	OUMPPPPP
b3 name stop comma detail	TQMPNPPP
b3 name stop line #02	VOPPOMOP
b3 name stop stop dish(-	OXMPMPPP
b3 name stop stop sandwich(-	PSOPNPPP
b3 name stop stop sweet(-	OYLONOOO
b3 name stop stop unknown3	KZNOOPOP
b3 name stop with sugar()	NVNPOPPP
b3 name with  #0/00	OOPPOOJZ
b3 name with  #exact	OPPPOQIW
b3 name with  #w0	MOSPPPRQ
b3 name with  #w1	JOOPNRXO
b3 name with  aunit	MOPOOOPW
b3 name with  bean(-	PVOPKPPP
b3 name with  cafe()	SJOOTPPP
b3 name with  detail	WMIOUPPP
b3 name with  energy	PPPPOPIY
b3 name with  fat()	NSORNPPP
b3 name with  food1	SNOORPPO
b3 name with  food2	VNMPPPPO
b3 name with  grain()	TNMMTPOR
b3 name with  measure	OOOOXLLS
b3 name with  milk-)	POPPSPPP
b3 name with  nut()	PWOPKPPP
b3 name with  sauce()	LHMU[PPP
b3 name with  unknown1	[MNPLOPO
b3 name with  unknown2	WOOPLPPO
b3 name with  unknown3	UMNOSPPO
b3 name with  yogurt()	PLPPTPPP
b3 name with and #exact	OPPPPTNO
b3 name with and a	INOOOWUO
b3 name with and bread()	OYKONPPP
b3 name with and bread(-	PVOONPPP
b3 name with and chatter	XMNPNPPP
b3 name with and cheese()	OXLPMPPP
b3 name with and detail	WRLONOOO
b3 name with and fat()	NXNONPOO
b3 name with and food2	RUNPMPPP
b3 name with and fruit()	OXLPNPPP
b3 name with and grain-)	OYNPKPPP
b3 name with and measure	OYOPONNO
b3 name with and nut()	OXMPNPPP
b3 name with and sauce(-	O[LOLPPP
b3 name with and snack(-	PTNPPPPP
b3 name with and sugar()	NXNOMPPP
b3 name with and sugar(-	OVNPMPPP
b3 name with and sweet()	M]MONOOO
b3 name with and unknown3	I]NONPOP
b3 name with and vegetable()	N]LOKPPP
b3 name with comma #w0	NPPPPNLY
b3 name with comma bean(-	OUNPOPPP
b3 name with comma chatter	\\OKOMPOO
b3 name with comma cheese()	PTOPNPPP
b3 name with comma detail	OOVPLPPP
b3 name with comma food2	VPNPNPPP
b3 name with comma unknown2	WOLPOPPP
b3 name with comma vegetable()	OXKPNPPP
b3 name with in unknown3	WMMPPPPP
b3 name with stop chatter	VNNPOPPP
b3 name with with sugar()	OWLPOPPP
b3 part   #02	QPOOTOKT
b3 part   #w0	SOQORJSO
b3 part   #w1	WPNOOLRO
b3 part   alcohol()	PPLPUPPP
b3 part   bean()	OOWPLPPP
b3 part   bread(-	POVPLPPP
b3 part   cafe(-	PXMPJPPP
b3 part   cafe-)	ONNPTPPP
b3 part   cereal()	PSTPJPPP
b3 part   chatter	MPLSUPOP
b3 part   cheese(-	OOVOMPPP
b3 part   cheese-)	PPLPUPPP
b3 part   cured-)	POFP]PPP
b3 part   dish(-	NKYPNPPP
b3 part   dish-)	ONUPNPPP
b3 part   egg()	OOVPMPPP
b3 part   egg(-	PQPPOPPP
b3 part   egg-)	POJPXPPP
b3 part   fat()	PQTPLPPP
b3 part   fish(-	OKXQNPPP
b3 part   food2	UNLQROOO
b3 part   fruit()	PKPPUPPP
b3 part   measure	MOPORMST
b3 part   meat-)	POGP[PPP
b3 part   milk(-	PKYPMPPP
b3 part   nut-)	PPMPTPPP
b3 part   other()	POWPKPPP
b3 part   potato()	MSRRLPPP
b3 part   sauce-)	OOHP[PPP
b3 part   soup()	QNONUPPP
b3 part   spice()	NQYOKPPP
b3 part   sweet()	PPGO[PPP
b3 part   sweet-)	OMGP]PPP
b3 part   unknown1	^OLOJOOO
b3 part   unknown3	OMSPSPOO
b3 part   vegetable()	NRVPKPPP
b3 part   vegetable(-	PLWPNPPP
b3 part   vegetable-)	OSEPYPPP
b3 part  and a	XPPPPIPP
b3 part  and aunit	KPPPPVPP
b3 part  and cafe()	MYLPOPPP
b3 part  and detail	PKTPRPPP
b3 part  and dish()	OQQPOPPP
b3 part  and food2	QNWPLPPP
b3 part  and sauce()	OKWPOPPP
b3 part  and snack-)	ONLPXPPP
b3 part  and spice()	ONGP\\PPP
b3 part  and sugar()	OLXPNPPP
b3 part  and unknown3	MMXPOPPP
b3 part  and vegetable()	NLVOQPPP
b3 part  comma a	NPPPPNPU
b3 part  comma chatter	XOJPOPPP
b3 part  comma detail	VQKQNPPP
b3 part  comma potato()	PHYPOPPP
b3 part  in unknown3	WMNPOPPP
b3 part  line detail	OVLPOPPP
b3 part  line fat()	PXKPMPPP
b3 part  line sauce()	PTMPPPPP
b3 part  on grain()	OKWPOPPP
b3 part  with a	LPPPNXPP
b3 part  with food3	MLYPOPPP
b3 part  with grain()	OVLPOPPP
b3 part  with sauce()	PVKPOPPP
b3 part  with sauce(-	PZJPMPPP
b3 part  with soup(-	PVKPOPPP
b3 part colon  #exact	OPPPOOXK
b3 part colon  #w0	OPPPPPH[
b3 part colon  cured()	NOVSJPPP
b3 part colon  detail	WOKOQPPP
b3 part colon  measure	OPOPZNNM
b3 part colon  meat()	UPKPPPPP
b3 part colon  meat(-	POXPJPPP
b3 part colon  sauce(-	PNXPLPPP
b3 part colon  soup()	PPKPVPPP
b3 part colon  sugar()	OPTQMPPP
b3 part colon and detail	NOWPLPPP
b3 part colon and meat()	ONVPNPPP
b3 part colon comma bread()	PORPPPPP
b3 part colon comma cafe(-	PNSPPPPP
b3 part colon comma chatter	KPWPOPPP
b3 part colon comma cheese()	PJWPOPPP
b3 part colon comma dish(-	PLUPPPPP
b3 part colon comma drink(-	PKWPOPPP
b3 part colon comma fruit()	PGZPOPPP
b3 part colon comma measure	OPRPNSOO
b3 part colon comma milk(-	PLUPPPPP
b3 part colon comma nut()	PIXPPPPP
b3 part colon comma sauce()	PJWPPPPP
b3 part colon comma sauce(-	PIXPPPPP
b3 part colon comma spice()	PJWPPPPP
b3 part colon comma sugar()	PKUPPPPP
b3 part colon comma sugar(-	PKVPPPPP
b3 part colon comma unknown3	NMUPPPPP
b3 part colon comma vegetable()	PHZPOPPP
b3 part colon comma vegetable(-	PJVPPPPP
b3 part colon in unknown3	JPWPPPPP
b3 part colon line fruit()	PJWPPPPP
b3 part colon line vegetable()	OLVPOPPP
b3 part colon stop detail	LRTRMPPP
b3 part colon stop measure	POMPPOLY
b3 part colon stop unknown2	MNXPNPPP
b3 part colon with sweet()	OJXPPPPP
b3 part comma  #unit	MPOPPPYK
b3 part comma  #w1	XOOONOMO
b3 part comma  a	WPPPOMMP
b3 part comma  cheese()	OLXPNPPP
b3 part comma  detail	PNMOVPPP
b3 part comma  drink()	XNKOQPPP
b3 part comma  fish()	PPJPVPPP
b3 part comma  grain()	OJXOOPOQ
b3 part comma  grain(-	PMSPPPPP
b3 part comma  measure	OOOPWOKR
b3 part comma  sweet()	LMSOUPPP
b3 part comma  unknown2	PONPTPPP
b3 part comma  vegetable()	NOQVLPPP
b3 part comma  vegetable(-	PLVPOPPP
b3 part comma and food3	NNXPMPPP
b3 part comma and sauce-)	PPXPIPPP
b3 part comma and unknown3	NNVPOPPP
b3 part comma and vegetable()	OMOPVPPP
b3 part comma comma #exact	OOOPON_F
b3 part comma comma #unit	OPPPPNWM
b3 part comma comma detail	MO]QHPOP
b3 part comma comma measure	NOSPNMNX
b3 part comma comma unknown1	WOOPLPPP
b3 part comma in bread()	NIZPOPPP
b3 part comma in detail	RMTONPPP
b3 part comma in fat()	OSHPWPPP
b3 part comma in food2	LOVPOPPP
b3 part comma on grain()	OKWPOPPP
b3 part comma with a	VPOPPLOP
b3 part comma with fat()	OWMPNPOP
b3 part comma with food3	LNXPNPPP
b3 part comma with milk(-	OMYOOOOO
b3 part comma with sauce(-	PLUPOPPP
b3 part in  food2	NONPWPPP
b3 part in and sauce(-	PLUPPPPP
b3 part line line vegetable()	PHYPOPPP
b3 part madewith  alcohol()	POLPUPPP
b3 part madewith  bread()	POIPXPPP
b3 part madewith  chatter	MONOWPPP
b3 part madewith  egg()	PMTPOPPP
b3 part madewith  food2	ROJPVPPP
b3 part madewith  fruit()	OPPPRPPP
b3 part madewith  meat(-	PPKPVPPP
b3 part madewith  vegetable()	PNYPJPPP
b3 part madewith and chatter	OOTPOPPP
b3 part madewith and cheese()	PNUPNPPP
b3 part madewith and drink()	PLUPPPPP
b3 part madewith and egg()	PIXPPPPP
b3 part madewith and fat()	PIXPOPPP
b3 part madewith and food1	NOTPOPPP
b3 part madewith and food2	LNYPNPPP
b3 part madewith and fruit()	OKXPNPPP
b3 part madewith and grain(-	PKVPPPPP
b3 part madewith and milk()	OKWPOPPP
b3 part madewith and milk(-	PKWPOPPP
b3 part madewith and sauce()	OKXPNPPP
b3 part madewith and sauce(-	PLVPOPPP
b3 part madewith and spice()	PNTPOPPP
b3 part madewith and vegetable()	PJXPOPPP
b3 part madewith comma #exact	PPPPPPIW
b3 part madewith comma grain()	PLXPMPPP
b3 part madewith comma vegetable()	OLWPOPPP
b3 part madewith on bread()	PLUPOPPP
b3 part madewith on detail	OLWPOPPP
b3 part madewith on food2	OOVPMPPP
b3 part on  bread()	OPMPUPPP
b3 part on  sauce()	POKPVPPP
b3 part on and sauce(-	PNSPPPPP
b3 part stop  sauce()	PPJPVPPP
b3 part with  #01	UPOPORLO
b3 part with  #w0	QOOPOOMV
b3 part with  a	MPOPOXNO
b3 part with  alcohol()	POKPWPPP
b3 part with  aunit	OOOOORLW
b3 part with  bean(-	PNTPOPPP
b3 part with  bread(-	PPNPRPPP
b3 part with  bread-)	OOJPYPPP
b3 part with  chatter	YNPNLPOO
b3 part with  cured()	POXPIPPP
b3 part with  detail	XLPONPPP
b3 part with  dish()	RTJPQPPP
b3 part with  fat(-	POQPPPPP
b3 part with  food3	PNPOSPPP
b3 part with  grain(-	POUPMPPP
b3 part with  grain-)	ONJPZPPP
b3 part with  measure	PRMOSLTP
b3 part with  meat-)	POJPXPPP
b3 part with  milk-)	OOFP\\PPP
b3 part with  nut(-	PLUPPPPP
b3 part with  nut-)	PPJPVPPP
b3 part with  sauce()	NLPPVPPP
b3 part with  sauce-)	OOHP[PPP
b3 part with  sugar(-	PNVPMPPP
b3 part with  unknown1	\\OMPHPPP
b3 part with  unknown3	POVOMPPP
b3 part with  vegetable()	PPWOKPPP
b3 part with  vegetable-)	OOCP\`PPP
b3 part with and a	PPOPPSOP
b3 part with and chatter	XNNONPOO
b3 part with and cheese()	OMVPOPPP
b3 part with and cured()	MLWPPPPP
b3 part with and detail	SMVOLPPP
b3 part with and drink()	STJPOPPP
b3 part with and fish()	PKVPPPPP
b3 part with and food2	PQTPLPPP
b3 part with and milk(-	PMSPPPPP
b3 part with and nut()	OL[OLPPP
b3 part with and sauce()	OOVPNPPP
b3 part with and sauce(-	PKWPPPPP
b3 part with and spice()	OOTPOPPP
b3 part with and sweet(-	PLVPPPPP
b3 part with and unknown3	KSUPOPPP
b3 part with and yogurt()	PUKPPPPP
b3 part with comma #05	XONOOOOO
b3 part with comma #exact	OPPPPPJW
b3 part with comma #w0	OPNPPSKW
b3 part with comma chatter	WOMONPPO
b3 part with comma dish()	OMTPPPPP
b3 part with comma egg(-	PLUPPPPP
b3 part with comma food3	NMXPNPPP
b3 part with comma fruit()	PJWPPPPP
b3 part with comma measure	ROPONQVK
b3 part with comma spice()	PLUPOPPP
b3 part with comma unknown2	VOMPOPPP
b3 part with comma vegetable()	NVPONPPP
b3 part with comma vegetable(-	PKVPPPPP
b3 part with in and sauce()	OVKPPPPP
b3 part with in chatter	VPMPOPPP
b3 part with in food3	WOLPOPPP
b3 part with in sauce()	WMNPNPPP
b3 part with line grain()	PVKPOPPP
b3 part with line sauce()	PJVPPPPP
b3 part with on unknown3	WNLPPPPP
b3 undefined undefined  #exact	SLOOOVNN
b3 undefined undefined  #w0	RROPOTNL
b3 undefined undefined  bread(-	SQOPPOPP
b3 undefined undefined  chatter	RWOONLOO
b3 undefined undefined  cured(-	G^NPONPP
b3 undefined undefined  detail	TWLONMOO
b3 undefined undefined  dish()	NVNPOOPP
b3 undefined undefined  dish(-	QVOOOMPO
b3 undefined undefined  dish-)	]GPPNOPP
b3 undefined undefined  dish--	VMPPOPPP
b3 undefined undefined  egg(-	QROPPOPP
b3 undefined undefined  energy	KHOOOONc
b3 undefined undefined  food2	SXNOMMOO
b3 undefined undefined  food3	SYOOLLOO
b3 undefined undefined  fruit()	RSOOOOOO
b3 undefined undefined  measure	SQOONUNN
b3 undefined undefined  meat(-	OVOPONPP
b3 undefined undefined  milk(-	MXNPOOPP
b3 undefined undefined  sandwich(-	STOPONPO
b3 undefined undefined  snack(-	KZOPONPP
b3 undefined undefined  soup()	MUPPPPPP
b3 undefined undefined  sweet()	RTNOOOOO
b3 undefined undefined  unknown2	SSOOOMOO
b3 undefined undefined  unknown3	TTPOOMOO
b3 undefined undefined  vegetable(-	NVOPPOPP
b3 undefined undefined  yogurt(-	EaNPOMPP
b3 undefined undefined and detail	WNMPOPPP
b3 undefined undefined colon #03	VOPPPLPP
b3 undefined undefined colon #04	UOOOOOOO
b3 undefined undefined colon dish()	MUNPPPPP
b3 undefined undefined colon meat(-	OTNPPPPP
b3 undefined undefined comma #01	POPOOTOO
b3 undefined undefined comma #exact	WPPPPLOO
b3 undefined undefined comma #unit	OOPPPTOP
b3 undefined undefined comma #w0	NOOPPVPO
b3 undefined undefined comma #w2	MNPOOYOO
b3 undefined undefined comma aunit	MOPPPWOO
b3 undefined undefined comma detail	NVNPOPPP
b3 undefined undefined comma dish()	I[OPOPPP
b3 undefined undefined comma drink(-	KXNPPPPP
b3 undefined undefined comma energy	SNOOOONU
b3 undefined undefined comma fruit()	MUOPPPPP
b3 undefined undefined comma sandwich(-	NWMPOPPP
b3 undefined undefined comma soup(-	NXNOOOPO
b3 undefined undefined comma unknown2	YJPPPOPP
b3 undefined undefined comma unknown3	SOPPPPPP
b3 undefined undefined in aunit	RPPPPNPP
b3 undefined undefined in food2	UONPOPPP
b3 undefined undefined on dish(-	MUOPPPPP
b3 undefined undefined on food2	XONONOOO
b3 undefined undefined on unknown1	XNOOOOOO
b3 undefined undefined on unknown3	VNOOOOOO
b3 undefined undefined stop #01	KOOOO[NO
b3 undefined undefined stop a	NPPPPSPP
b3 undefined undefined stop aunit	NOPPPUOP
b3 undefined undefined stop chatter	\`GOONNOO
b3 undefined undefined stop detail	RSNPOOPP
b3 undefined undefined stop food3	NVOPOOPP
b3 undefined undefined stop unknown1	\\GOPOOPP
b3 undefined undefined stop yogurt(-	VJPPPPPP
b3 undefined undefined with alcohol()	TNOPPPPP
b3 undefined undefined with chatter	[IOOOOPP
b3 undefined undefined with detail	WPMOOOPO
b3 undefined undefined with food2	YKOPNPPP
b3 undefined undefined with sandwich()	UMPPOPPP
b3 undefined undefined with sandwich(-	OUOPMPPP
b3 undefined undefined with soup()	MTOPPPPP
b3 undefined undefined with spice()	ULOPPPPP
b4 absent  true undefined chatter	WONONPPP
b4 absent  true undefined detail	SRJTNPPP
b4 absent  true undefined food()	NHTVQPPP
b4 absent  true undefined food-)	MNNOYPOP
b4 absent  true undefined measure	MONONRZK
b4 absent  true undefined unknown1	YONNLPPP
b4 absent  true undefined unknown3	LNNNZPPP
b4 after #01 true after chatter	UNNPOPPP
b4 after #01 true after food1	XMNPNPPP
b4 after #02 true after food()	YRLOKPOP
b4 after #02 true after food(-	OTPPNPPP
b4 after #02 true after unknown3	MWNOOPPP
b4 after #exact true after #0/00	NNPPPVOP
b4 after #exact true after #exact	SOOOO[GN
b4 after #exact true after #unit	ONOPPXLO
b4 after #exact true after chatter	ONXPMPPP
b4 after #exact true after chatter(-	M^MOMOOO
b4 after #exact true after detail	ONYPMPOP
b4 after #exact true after detail(-	OYOONOOO
b4 after #exact true after food()	K[QOLOOO
b4 after #exact true after food(-	O_JOMOOO
b4 after #exact true after food1	OKXPOPPP
b4 after #exact true after measure(-	OUOOOOOO
b4 after #exact true after seller(-	OVOOOPOO
b4 after #exact true after unknown1	ZMMPNPOP
b4 after #exact true after unknown3	KWRONOOO
b4 after #unit true after #02	POOPPYJO
b4 after #unit true after #exact	NPPPPPTO
b4 after #unit true after a	KPPPOXOP
b4 after #unit true after detail	SSLRMPPP
b4 after #unit true after detail(-	O\\IONPOP
b4 after #unit true after food()	MVROMPPP
b4 after #unit true after food3	WRJPOPPP
b4 after #unit true after unknown1	VNOPNPPP
b4 after #w0 true after chatter	YNMPNPOP
b4 after #w0 true after detail	XOJPPPPP
b4 after #w0 true after food(-	NZLPMPPP
b4 after #w0 true after food3	NWLPPPPP
b4 after #w0 true after unknown3	YKNOOPPP
b4 after #w2 true after unknown3	VMOPNPPP
b4 after #w3 true after unknown3	YJNPOPPP
b4 after asize true after #w1	IOOPPPZP
b4 after aunit true after a	MPPPOWOP
b4 after energy true after food()	G\\MPPPPP
b4 after energy true after food(-	MVMPPPPP
b4 after measure true after chatter	ZOLOMPOP
b4 after measure true after detail	KPRUOPPP
b4 after measure true after detail()	OOVPMPPP
b4 after measure true after food()	MLZPNPPP
b4 after measure true after measure	JONOMLdK
b4 after measure true after measure()	NOOONM]N
b4 after measure() true after detail	NXJPPPPP
b4 before  false before #00	MNPPPVPP
b4 before  false before #03	HUPPPTPP
b4 before  false before #04	KXPPPOPP
b4 before  false before #05	GXPPOSPO
b4 before  false before #unit	OVPPPKPP
b4 before  false before #w0	MMPPPVPP
b4 before  false before #w3	MXPPPLPP
b4 before  false before chatter	NVOPNPPP
b4 before  false before chatter()	JVVOOOOO
b4 before  false before detail	TRSOLOOO
b4 before  false before detail(-	MSVONOOO
b4 before  false before food()	PUXNKNNN
b4 before  false before food(-	OQYOMOOO
b4 before  false before food1	OUQONOOO
b4 before  false before food3	ORVOMOOO
b4 before  false before measure	LPQONXOO
b4 before  false before measure()	ONPPOWOP
b4 before  false before measure(-	KVTONOOO
b4 before  false before seller	IVTPOOOO
b4 before  false before unknown2	OVNPOOPO
b4 before #01 false before detail(-	PWJPPPPP
b4 before #01 false before food()	LOWPOPPP
b4 before #02 false before detail	NTOPOPPP
b4 before #02 false before measure	PLPPPVOO
b4 before #02 false before unknown3	LXMPPPPP
b4 before #exact false before chatter(-	N[LOOOOO
b4 before #exact false before detail	SVKONPPP
b4 before #exact false before detail(-	OZLONOOO
b4 before #exact false before food()	OXOOMOOO
b4 before #exact false before food(-	O[LOMOOO
b4 before #exact false before measure	NWQPNMOO
b4 before #exact false before measure(-	OWMOOOOO
b4 before #exact false before unknown3	JaKONOOO
b4 before #unit false before chatter	ZKNONPPP
b4 before #unit false before detail	RRPOOOOO
b4 before #unit false before detail(-	OYLOOOOO
b4 before #unit false before food()	NWQONOOO
b4 before #unit false before measure(-	OLYOOOOO
b4 before #unit false before unknown2	XJOPPPPP
b4 before #w1 false before food2	UMOPOPPP
b4 before #w2 false before chatter	ZKMOOPPP
b4 before #w2 false before detail	TPNPOPPP
b4 before #w2 false before detail(-	PUMPOPPP
b4 before #w2 false before food()	URLOOPOP
b4 before #w2 false before food(-	N[JOOPOO
b4 before #w3 false before food()	MYMPOPPP
b4 before a false before chatter	ULPPPPPP
b4 before aunit false before chatter	WMOPOPPP
b4 before aunit false before detail()	VQNOOOOO
b4 before aunit false before food()	Q[JOMOOO
b4 before aunit false before food(-	NYNOMOOO
b4 before aunit false before unknown2	\\HNOOOPO
b4 before measure false before chatter	MNVPOPPP
b4 before measure false before food2	MVOPOPPP
b4 name  true after #01	MOOONI_O
b4 name  true after #02	MOOOLJ\`O
b4 name  true after #03	NOPONQVP
b4 name  true after #05	JOOPLP]P
b4 name  true after #exact	LOOOLBqG
b4 name  true after #unit	OOOPOFaN
b4 name  true after #w0	OUJPMNYO
b4 name  true after detail(-	P^LPHPPP
b4 name  true after energy	NOOONPZM
b4 name  true after food()	P[HOOPOP
b4 name  true after food(-	P\\KPJPPP
b4 name  true after food-)	NKJOaOOO
b4 name  true after food--	OJNO]OOO
b4 name  true after measure	NTOPUOMO
b4 name  true after unknown3	NRMOUPOP
b4 name  true before #02	NPPPNXNP
b4 name  true before #exact	NPPPNM^J
b4 name  true before #unit	OOOPOUPO
b4 name  true before #w0	OPNPSTJS
b4 name  true before #w2	MPPPPLXO
b4 name  true before a	MPPPTNRP
b4 name  true before detail	MULPSPPP
b4 name  true before detail()	OWMPNPPP
b4 name  true before detail(-	O\`LPFPPP
b4 name  true before food()	PZIOOPOP
b4 name  true before food(-	O[MPKPOP
b4 name  true before food-)	MOMO[OOO
b4 name  true before food2	PVOPKPPP
b4 name  true before measure	NQOPLYOO
b4 name  true before unknown1	VOOPMPPP
b4 name  true before unknown3	QYNOKPOO
b4 name  true undefined #0/00	SNNOMLZO
b4 name  true undefined #01	NNPOOM[N
b4 name  true undefined #01size	OOOPLL[P
b4 name  true undefined #02	MNONOOXP
b4 name  true undefined #02size	OOOPNMXP
b4 name  true undefined #03	LMOOPM^N
b4 name  true undefined #05	WNMOPOPO
b4 name  true undefined #exact	QOOOQFWT
b4 name  true undefined #unit	SMOOOKYO
b4 name  true undefined #w0	MNROLNUU
b4 name  true undefined #w1	JOQOLSTS
b4 name  true undefined #x2	OOPPNPUP
b4 name  true undefined chatter()	WUOOJONO
b4 name  true undefined chatter--	NNJO\`ONO
b4 name  true undefined detail	NROPWNNN
b4 name  true undefined detail()	LWPORONO
b4 name  true undefined detail(-	MUPNVNNN
b4 name  true undefined food()	OVPMVMMN
b4 name  true undefined food(-	OTPNTNNN
b4 name  true undefined food-)	LXQMVMMN
b4 name  true undefined food--	MWSNRMNN
b4 name  true undefined food1	MPROXONO
b4 name  true undefined measure	QNQNNPTO
b4 name  true undefined measure()	SRNOSMOO
b4 name  true undefined measure(-	NUROQONO
b4 name  true undefined measure--	MNNO\\ONO
b4 name  true undefined seller	TJOOWONO
b4 name  true undefined seller(-	M]MONOOO
b4 name #01 true before #01	OPOPN]HO
b4 name #01 true before #02	VOOOMTKO
b4 name #01 true before #03	ONOPTSNP
b4 name #01 true before #unit	RPPPPTKO
b4 name #01 true before #w0	PPOPOWLP
b4 name #01 true before chatter(-	OVOPLPPP
b4 name #01 true before detail	QSROKPPP
b4 name #01 true before food(-	O_JPIPPP
b4 name #01 true before food2	MMYPNPPP
b4 name #01 true before food3	NMSPSPPP
b4 name #01 true before measure	POSPUOKO
b4 name #01 true before measure()	NPOPWONO
b4 name #01 true before unknown3	NRNPSPPP
b4 name #01size true before detail	NPXPKPPP
b4 name #02 true before #01	NOOONaFO
b4 name #02 true before #02	XOOPLZDO
b4 name #02 true before #03	YOOONQJO
b4 name #02 true before #exact	OPPPOXLO
b4 name #02 true before #unit	OOOPOZIP
b4 name #02 true before #w0	OPUPSRLL
b4 name #02 true before a	OPPPLWOP
b4 name #02 true before detail	VOTOIPOP
b4 name #02 true before detail(-	WRPOJOOO
b4 name #02 true before food()	PSOOQOOO
b4 name #02 true before food(-	OUPOOOOP
b4 name #02 true before food2	QQMORPOP
b4 name #02 true before measure	RNXPROIO
b4 name #02 true before seller	MRVPLPPP
b4 name #02size true before chatter	MPTPOPPP
b4 name #03 true before #01	OPPPOVLP
b4 name #03 true before #w0	OOOPSUKO
b4 name #03 true before detail	OLYPMPPP
b4 name #03 true before food()	OVQPKPPP
b4 name #03 true before food-)	OINP[PPP
b4 name #03 true before measure	QNNPSTLO
b4 name #03 true before unknown1	XPOPJPPP
b4 name #05 true before #05	MPPPMXOO
b4 name #exact true before #01	OPPPM\\IP
b4 name #exact true before #01size	PPPPOVLP
b4 name #exact true before #02	ROOOOTNO
b4 name #exact true before #exact	NOOOMp9O
b4 name #exact true before #unit	PPNPO\\HP
b4 name #exact true before #w0	ROOPUMMP
b4 name #exact true before #w2	PNVPSLNP
b4 name #exact true before a	VPPPOLOP
b4 name #exact true before chatter	LKQO[OOO
b4 name #exact true before chatter(-	OIMO_OOO
b4 name #exact true before detail	OJQN[ONO
b4 name #exact true before detail()	MLLOaONO
b4 name #exact true before detail(-	ONOOYOOO
b4 name #exact true before detail--	NMLO_NNO
b4 name #exact true before food()	LFQMeNNO
b4 name #exact true before food(-	OGKOdOOO
b4 name #exact true before food-)	MKRO]NNO
b4 name #exact true before food--	NFKNgNNO
b4 name #exact true before food1	SMNOVOOO
b4 name #exact true before food2	MKTOZOOO
b4 name #exact true before food3	JKQO_ONO
b4 name #exact true before measure	OOPO]MJO
b4 name #exact true before unknown1	EOQP\\PPP
b4 name #exact true before unknown2	QLZOLOOO
b4 name #unit true before #02	POOPPWJP
b4 name #unit true before #05	LOOP[PMP
b4 name #unit true before #exact	OPPPVRLN
b4 name #unit true before #unit	NOOONcEN
b4 name #unit true before #w1	QOOPOYJP
b4 name #unit true before #w2	POOPNUOP
b4 name #unit true before #w3	NNOOWQNO
b4 name #unit true before a	MPPPNWOP
b4 name #unit true before aunit	LOOOOZMO
b4 name #unit true before chatter	QMXOMOOO
b4 name #unit true before detail	QMVONPOP
b4 name #unit true before detail()	OOSPQOOP
b4 name #unit true before detail(-	PTMPQPPP
b4 name #unit true before energy	OOOOOPXM
b4 name #unit true before food()	QQOOROOO
b4 name #unit true before food1	YNOPKPPP
b4 name #unit true before food3	NLZONPOP
b4 name #unit true before measure	WOTPPOIO
b4 name #unit true before unknown1	TSOPKPPP
b4 name #unit true before unknown3	UMQOPPOP
b4 name #w0 true before a	JPPPOWPP
b4 name #w0 true before food()	NSLPTPPP
b4 name #w0 true before food(-	PWGPTPPP
b4 name #w0 true before food-)	NPMOWOOO
b4 name #w0 true before measure	NPOPSULP
b4 name #w0 true before unknown3	WLNPPPPP
b4 name #w1 true before a	VPPPNMOP
b4 name #w1 true before chatter	XNMOOPOP
b4 name #w1 true before food()	NLXOQOOP
b4 name #w1 true before food-)	NMNPXPOP
b4 name #w1 true before food2	UPTPHPPP
b4 name #w1 true before unknown2	ZPKPLPPP
b4 name #w1 true before unknown3	WOOPKPPP
b4 name #w2 true before #unit	OOOPOWLP
b4 name #w2 true before #w2	ONOPOVOO
b4 name #w2 true before a	NPPPOTOP
b4 name #w2 true before aunit	SOPOOROO
b4 name #w2 true before chatter	VNRPKPPP
b4 name #w2 true before detail	OUSPKOPP
b4 name #w2 true before food(-	MQLOYOOO
b4 name #w2 true before measure	PPOPSNRO
b4 name #w2 true before unknown1	WOOPLPOP
b4 name a true before #01	PPPPSPOP
b4 name a true before #04	XONONONO
b4 name a true before #05	SONPRPNP
b4 name a true before #exact	OPPPPLYM
b4 name a true before #w0	NOOPKSYM
b4 name a true before #w1	VOOORPKO
b4 name a true before #w2	MNOPMTUO
b4 name a true before chatter	ZMLOPOOO
b4 name a true before detail	TLMOVPOP
b4 name a true before food()	WLTNOOOO
b4 name a true before food-)	MRNOXONO
b4 name a true before food2	\\NJONPOP
b4 name a true before measure	RNMORLWN
b4 name a true before unknown1	]NQOGOOO
b4 name a true before unknown2	]MOOJOOO
b4 name a true before unknown3	QJMPYPPP
b4 name aexact true before food()	PMOPUPPP
b4 name asize true before a	MPPPOVOP
b4 name asize true before chatter	WONPKPPP
b4 name aunit true before #exact	NPPPPNOV
b4 name aunit true before #unit	OOTPPQMP
b4 name aunit true before #w2	OOOOOXNO
b4 name aunit true before aunit	KOPOO[NO
b4 name aunit true before chatter	YMROLOOO
b4 name aunit true before detail	UOTOJOOO
b4 name aunit true before detail(-	PKOPWPPP
b4 name aunit true before food()	TIOOWOOO
b4 name aunit true before food2	UMLPSPPP
b4 name aunit true before food3	ONVPNPOP
b4 name aunit true before unknown2	\\MIOPOOO
b4 name measure true before chatter	MOLOZPOP
b4 name measure true before detail	LLOO]OOO
b4 name measure true before detail(-	OFKPaPOP
b4 name measure true before food()	MGKOcPOP
b4 name measure true before food(-	PGRPYPPP
b4 name measure true before food-)	MJLObONO
b4 name measure true before food1	JNOP[POP
b4 name measure true before food2	LLSOYOOO
b4 name measure true before food3	LKMO^POP
b4 name measure true before measure	MOMP_NLO
b4 name measure true before milk(-	OLOOZOOO
b4 name measure true before unknown3	RLSPPPPP
b4 name measure() true before food()	ORLPTPPP
b4 part  true after #exact	OPOPOHYR
b4 part  true after food()	NXTOHPPP
b4 part  true after food(-	OUPPMPPP
b4 part  true after food-)	OWPPJPPP
b4 part  true after food2	OOMPUPPP
b4 part  true after unknown1	RUOPLPPP
b4 part  true before #02	MPOPXOOP
b4 part  true before #unit	ROSPOULM
b4 part  true before #w0	TPRPRKNP
b4 part  true before #w1	ZOOONNMO
b4 part  true before a	]POPOGOP
b4 part  true before aunit	LOOOOYOO
b4 part  true before chatter	JMTOYOOO
b4 part  true before detail	OMSPUOOO
b4 part  true before detail(-	OIVOTOOO
b4 part  true before food()	LGYNZOOO
b4 part  true before food(-	OKUOSPPP
b4 part  true before food-)	QLNOXOOO
b4 part  true before food2	PLQOVOOO
b4 part  true before food3	MKVOUPOP
b4 part  true before measure	NOYOTNKN
b4 part  true before unknown2	KMNO\\POO
b4 part  true before unknown3	NNQOUPOO
b4 part  true undefined #04	]MPNNOMN
b4 part  true undefined #05	UOROOOOO
b4 part  true undefined #exact	UPOONGWR
b4 part  true undefined #unit	LOMOOMTY
b4 part  true undefined #w0	LMNOQRRU
b4 part  true undefined #w1	YOOONPLO
b4 part  true undefined a	UPOOMOOR
b4 part  true undefined aunit	TPOPPKTO
b4 part  true undefined chatter	VNROMOOO
b4 part  true undefined chatter(-	NNZONOOO
b4 part  true undefined detail	TKWQMOOO
b4 part  true undefined detail()	MMZOQOOO
b4 part  true undefined detail(-	NK^ONOOO
b4 part  true undefined food()	NI\\MUNNN
b4 part  true undefined food(-	OJ^OMOOO
b4 part  true undefined food-)	KKXNXONN
b4 part  true undefined food--	ONPOUOOO
b4 part  true undefined food2	QLWNQOOO
b4 part  true undefined food3	NLYNQOOO
b4 part  true undefined measure	NNPOQLSV
b4 part  true undefined measure(-	OLYONOOO
b4 part  true undefined seller	ZKNONPOO
b4 part  true undefined unknown1	^OLOKOOO
b4 part  true undefined unknown3	QGZNSOOO
b4 part #01 true before food()	PKXPNPPP
b4 part #02 true before #02	OPNPOWMP
b4 part #02 true before food()	OMXPNPPP
b4 part #02 true before food(-	PIYPOPPP
b4 part #03 true before food()	OJTPSPPP
b4 part #exact true before #exact	OPOPO\`CO
b4 part #exact true before #unit	OPOPOYKO
b4 part #exact true before a	MPOPPUPP
b4 part #exact true before detail	MPNPVPPP
b4 part #exact true before food()	OLPPVPPP
b4 part #exact true before food-)	NMJP\\POP
b4 part #unit true before #exact	PPOPOXKO
b4 part #unit true before food-)	OPJPXPPP
b4 part measure true before food-)	OONPUPPP
b4 talk  false before #exact	HPPPPYOP
b4 talk  false before aunit	OUPPPLPP
b4 talk  false before chatter	HYPPOPPP
b4 talk  false before chatter(-	KXPPNPPP
b4 talk  false before detail	NXNPNOPP
b4 talk  false before detail(-	H_NONOPO
b4 talk  false before food()	CcQOMOOO
b4 talk  false before food(-	GaNONOPO
b4 talk  false before food2	JZOPNOPP
b4 talk  false before food3	IPXPOPPP
b4 talk  false before measure	FVPPOVOP
b4 talk  false before measure()	GTPPOXPP
b4 talk  false before unknown3	E\\PPPPPP
b4 talk  true after food()	PSPPNPPP
b4 talk  true before #02	WOOOOONO
b4 talk  true before #unit	NPPPPPYJ
b4 talk  true before aunit	QPPOPQMS
b4 talk  true before chatter	^NLSGPOO
b4 talk  true before detail	WNPQJPPP
b4 talk  true before food()	RK[PIOOO
b4 talk  true before food2	XNPNMPOP
b4 talk  true before measure	XPOPNNNO
b4 talk  true before unknown1	XONOMPOO
b4 talk  true before unknown2	\\NLOMPOO
b4 talk  true before unknown3	XMMOOPPP
b4 talk  true undefined #0/00	KNMNNP_P
b4 talk  true undefined #04	WMQNNOQN
b4 talk  true undefined #05	ULOONMNX
b4 talk  true undefined #exact	SNOOORJU
b4 talk  true undefined #unit	PMNNOQUR
b4 talk  true undefined #w0	NMLMNQXV
b4 talk  true undefined #w1	MNOOOSXO
b4 talk  true undefined #w2	TINNNRYN
b4 talk  true undefined chatter	\\LMVJNNN
b4 talk  true undefined chatter()	WMOOPOOO
b4 talk  true undefined chatter(-	QQRPOOOO
b4 talk  true undefined detail	WOPQLNOO
b4 talk  true undefined detail()	ZLOOOOOO
b4 talk  true undefined detail(-	QNURMNOO
b4 talk  true undefined energy	RMOOOMPW
b4 talk  true undefined food()	VSTTHMMN
b4 talk  true undefined food(-	TPUQKNOO
b4 talk  true undefined food-)	VQQSHOOO
b4 talk  true undefined food--	VOPPKPPP
b4 talk  true undefined food1	]JRNMNOO
b4 talk  true undefined food2	YORQKNNN
b4 talk  true undefined food3	[MROKOOO
b4 talk  true undefined measure	WMNNMOUO
b4 talk  true undefined measure()	UNOOOMTO
b4 talk  true undefined unknown1	XPQOMMOO
b4 talk  true undefined unknown2	_JMSLNNN
b4 talk  true undefined unknown3	ZHUPMNNO
b4 talk #01 true after food()	MULSPPPP
b4 talk #01 true after measure	IPPPPPYP
b4 talk #01 true before chatter	WONOMPPP
b4 talk #02 true after #02	YPPPPPHP
b4 talk #02 true after chatter	VOMOOPPP
b4 talk #02 true before #01	SPOOOSMP
b4 talk #02 true before a	WPPPOMOP
b4 talk #02 true before detail	YMNONPOP
b4 talk #02 true before detail(-	PMTPPPPP
b4 talk #02 true before food()	ZJUMLPOP
b4 talk #02 true before food(-	VLRNOPPP
b4 talk #02 true before food-)	WOOOLPPP
b4 talk #02 true before food2	[KPOLPOP
b4 talk #02 true before unknown2	YOLOOPOO
b4 talk #02 true before unknown3	]NLNOPOO
b4 talk #03 true before food()	YNNNOPPP
b4 talk #04 true after measure	IPPPPPXP
b4 talk #exact false before detail	QWLPLPPP
b4 talk #exact false before food()	OWMONPPP
b4 talk #exact true after chatter	MORUNPPP
b4 talk #exact true after food()	MOJ_LPOP
b4 talk #exact true after food2	LPOVOPPP
b4 talk #exact true before a	XPPPOKOP
b4 talk #exact true before aunit	YPOPPMLO
b4 talk #exact true before chatter	VONSLPOP
b4 talk #exact true before detail	QNVONPOP
b4 talk #exact true before detail()	KRVOOPOO
b4 talk #exact true before detail(-	PJWPOPPP
b4 talk #exact true before food()	QH[QMPOP
b4 talk #exact true before food(-	PIXPOPPP
b4 talk #exact true before food2	WLVOJPOO
b4 talk #exact true before food3	NMXPOPPP
b4 talk #exact true before measure	]POPNNIP
b4 talk #exact true before unknown2	LOWPOPPP
b4 talk #exact true before unknown3	LPUPPPPP
b4 talk #unit false before detail	XJPPOPPP
b4 talk #unit false before food()	OXMOMPOP
b4 talk #unit false before food(-	NYLOOPPP
b4 talk #unit true after #02	XPPPPOJP
b4 talk #unit true after #03	WPPPPPKP
b4 talk #unit true after chatter	XPNMNPPP
b4 talk #unit true after detail	ZOHPOPPP
b4 talk #unit true before #unit	YPPPPPHO
b4 talk #unit true before aunit	NPPPPXHS
b4 talk #unit true before chatter	QOTNNPPP
b4 talk #unit true before food()	UNPPNPOP
b4 talk #unit true before measure	WPOOORJO
b4 talk #unit true before unknown2	YOMONPOO
b4 talk #unit true before unknown3	[NLNOPOP
b4 talk #w0 true after #w0	XPPPPPJO
b4 talk #w0 true after detail	UPMPOPPP
b4 talk #w0 true before aunit	OOPPPLVO
b4 talk #w1 true after measure	MPOPOOWP
b4 talk #w1 true before aunit	UPPPPRKP
b4 talk #w1 true before chatter	WONONPPP
b4 talk #w1 true before food()	TJVONPPP
b4 talk #w1 true before measure	YOOOOPKO
b4 talk #w2 false before detail(-	OUOPOPPP
b4 talk #w2 false before food()	M[NOMPOP
b4 talk #w2 false before measure	NMOPO[NO
b4 talk #w2 true before #w2	YPOPPPIP
b4 talk #w2 true before chatter	ZNMNNPOP
b4 talk #w2 true before food()	ZOMMNPOP
b4 talk #w3 true before #w3	XOOOPPMO
b4 talk a false before food()	G^PONPOP
b4 talk a true after measure	GPPPOO\\P
b4 talk a true before #w4	VOOOORNO
b4 talk a true before asize	MPOOPOWO
b4 talk a true before aunit	VPPPPMMP
b4 talk a true before chatter	\`OLLKPOO
b4 talk a true before detail(-	LNZONPOP
b4 talk a true before food()	[LSMLOOO
b4 talk a true before food(-	VLQONPOP
b4 talk a true before food1	YONONPOO
b4 talk a true before food2	]MMNLPOO
b4 talk a true before unknown1	YONOMPOO
b4 talk a true before unknown2	^NKOMOOO
b4 talk a true before unknown3	]KMNOPOO
b4 talk asize true after detail	KWOOPPPP
b4 talk asize true before measure	WPOPPOMO
b4 talk aunit false before detail(-	OYKOOOPP
b4 talk aunit false before food()	H_MNOPOP
b4 talk aunit false before measure	MOOPOXOP
b4 talk aunit true before #w1	YPOPPPIP
b4 talk aunit true before #w3	KONOORYO
b4 talk aunit true before aunit	TPOOPQNO
b4 talk aunit true before chatter	WOSMLOOO
b4 talk aunit true before energy	MPOPPPVN
b4 talk aunit true before food()	ULRQNPOO
b4 talk aunit true before food-)	WNOOMPOP
b4 talk aunit true before food2	XMQOLPPP
b4 talk aunit true before food3	TMPPOPPP
b4 talk aunit true before measure	ZPOPOOIP
b4 talk aunit true before unknown1	YONOMPOO
b4 talk aunit true before unknown2	[NLONPOO
b4 talk aunit true before unknown3	ULQOOPPP
b4 talk measure true before chatter	WONNNPPP
b4 talk measure true before food()	QJVRNPPP
b4 talk measure true before food2	MPTPOPPP
b4 undefined  true undefined food()	STNPONPP
b4 whole  true undefined #02	ROPPPKUP
b4 whole  true undefined #exact	YPPPPIPP
b4 whole  true undefined chatter	ZNNOLOOO
b4 whole  true undefined detail	ZMLPOPPP
b4 whole  true undefined food1	UNOPNPPP
b4 whole  true undefined food2	[MMOMPPP
b4 whole  true undefined food3	XKNPOPPP
b4 whole  true undefined measure	OOOPOPJY
b4 whole  true undefined measure()	OOOONOKZ
b4 whole  true undefined unknown3	ZJMPOPPP
b5   false #0/000	XONONPNO
b5   false #05	ULRNRQQL
b5   false #exact	RNNONMVQ
b5   false #unit	OMPNNRTS
b5   false #w1	WLNNNNVP
b5   false #w5	WOOOOOOO
b5   false #x2	NOOPNOWP
b5   false a	SOOOUHUO
b5   false chatter	UMOPWNMN
b5   false chatter--	NNTOWNMO
b5   false detail	SJTSSNMN
b5   false detail()	MPRNXOMO
b5   false detail(-	NMUPUONO
b5   false detail--	NNROXONO
b5   false energy	NMNNNNWT
b5   false food()	RLRRXMLM
b5   false food(-	OLTPWOMN
b5   false food-)	QRPNZMLM
b5   false food--	MSSNVNMN
b5   false food1	TLOOWOMN
b5   false food2	RLRPXNLN
b5   false food3	SOQOVNMN
b5   false measure	OMPNWMSO
b5   false measure(-	PNQOUONO
b5   false measure--	OONOYOOO
b5   false milk(-	OMOOYONO
b5   false seller	XLPOQPNO
b5   false seller()	XOOOMPOO
b5   false unknown1	RMRNWNMN
b5   false unknown2	SLPPXOMN
b5   false unknown3	SLORYNLM
b5   true #exact	UMOOOULN
b5   true chatter	WSOONLOO
b5   true detail	TVMONMOO
b5   true energy	KHOOOONc
b5   true food()	UVMNNMOO
b5   true food(-	TSPPNLOO
b5   true food-)	RSPPNOPP
b5   true food--	VOPPKPPP
b5   true food2	SVNONMOO
b5   true seller()	IZPPPNPP
b5   true unknown2	RSOPOMPO
b5   true unknown3	UROOOMPO
b5  and false #01	LONONWRO
b5  and false #02	ONOONVSO
b5  and false #exact	OPOPOXMO
b5  and false #unit	NNNOO_NL
b5  and false #w0	NONONWMS
b5  and false #w2	MMOOMUWO
b5  and false aunit	UNOONUMO
b5  and false food--	OQNOXNOO
b5  and true food()	WNNOOPOO
b5  and true food-)	TOOPOPPP
b5  and true food3	VNNPOPPP
b5  colon false #04	VNNOTNNO
b5  colon false chatter	TOUOKOOO
b5  colon false detail(-	OLZPMPPP
b5  colon false food()	PLUNTOOO
b5  colon false food(-	OOSOSOOO
b5  colon false measure	VOSPMNNO
b5  colon false unknown1	VOQPKPPP
b5  colon true #03	VOPPPLPP
b5  colon true #04	UOOOOOOO
b5  colon true detail(-	NVNPPPPP
b5  colon true food()	NXLOOPPP
b5  colon true food(-	OVMPOPPP
b5  comma false #0/00	MMMOOVRT
b5  comma false #02	NNNOMQVS
b5  comma false #05	^NMONOMN
b5  comma false #exact	MOOOOQRT
b5  comma false #unit	PNPONMXQ
b5  comma false aunit	MOOONNXR
b5  comma false chatter	TLVNRNNN
b5  comma false detail	QNVORNNN
b5  comma false detail()	MLSOZONO
b5  comma false food()	OSVMPNNN
b5  comma false food(-	NSUPNOOO
b5  comma false food2	SLSNTONO
b5  comma false seller	VNOPOPOP
b5  comma false seller(-	OXNOMOOO
b5  comma false unknown2	TLWOMOOO
b5  comma false unknown3	PSUOLOOO
b5  comma true #01	POPOOTOO
b5  comma true #exact	WPPPPLOO
b5  comma true #unit	OOPPPTOP
b5  comma true #w0	NOOPPVPO
b5  comma true #w2	MNPOOYOO
b5  comma true aunit	MOPPPWOO
b5  comma true energy	SNOOOONU
b5  comma true food()	MZMOOOOO
b5  comma true unknown1	UNPPOOPO
b5  comma true unknown3	UKPPPPPP
b5  line false #01	TOOOOTMO
b5  line false #02	YNOONQMO
b5  line false #exact	OOPPOXLO
b5  line false aunit	KOOPOYOO
b5  line false chatter(-	NVSONOOO
b5  line false detail(-	OYOOMOOO
b5  line false food()	NZQOKOOO
b5  line false food(-	OZPOLOOO
b5  line false unknown3	RVMONOOO
b5  stop false #01	PPOPTMMT
b5  stop false #03	OOOOOSSO
b5  stop false chatter	XKVOLOOO
b5  stop false food3	^NJONPOO
b5  stop false unknown2	RLVPMPOO
b5  stop false unknown3	SWKOMPOO
b5  stop true #01	KOOOO[NO
b5  stop true a	NPPPPSPP
b5  stop true aunit	NOPPPUOP
b5  stop true chatter	YNOONOOO
b5  stop true food2	WMNPOOPP
b5  stop true unknown2	VNOPPOPP
b5  with false #01	OOOPOXMP
b5  with false #02	XOMOOSLO
b5  with false #04	YOOONONO
b5  with false #05	XOOONOON
b5  with false #exact	NPOPO[JO
b5  with false #unit	WONOOZHL
b5  with false #w0	TSMOOSPL
b5  with false aunit	VNNOQSMN
b5  with false chatter	TMRNSNNN
b5  with false detail(-	NSXNONNN
b5  with false food()	SQYMOMMM
b5  with false food(-	NSVNQNNN
b5  with false food3	UOWNKOOO
b5  with false measure	UMWOMQMN
b5  with false unknown3	VOVNLONO
b5  with true #w1	MPPPOVOP
b5  with true aunit	ROPPPQOP
b5  with true chatter	WOOONOOO
b5  with true detail	\\LLONOOO
b5  with true food()	YRJONOOO
b5  with true food(-	K\\KPOPPP
b5  with true food1	XMNOOPOO
b5  with true food2	XNNONOOO
b5  with true unknown1	XNOOOOOO
b5  with true unknown2	YNNOOOOO
b5  with true unknown3	aKKNNOOO
b5 #0/00  true unknown3	TLPPPPPP
b5 #01  false chatter	SJUPOPPP
b5 #01  false food()	LTUONOOO
b5 #01  false food(-	OWOONPPP
b5 #01  false food2	LXNPOPPP
b5 #01  true chatter	JVPPPPPP
b5 #01  true food3	MTPPPPPP
b5 #02  false food()	NOXOMOOO
b5 #02  false food(-	OTPPNPPP
b5 #02  false food2	LPVPOPPP
b5 #02  false food3	NMXPNPPP
b5 #02  true detail	HZOPPPPP
b5 #02  true detail()	JWPPPPPP
b5 #02  true food()	NXLPOPPP
b5 #02  true food(-	NUNPPPPP
b5 #03  true detail	HYOPPPPP
b5 #03  true food()	NWNPOOPP
b5 #03  true food(-	PQOPPPPP
b5 #03  true food3	KVOPPPPP
b5 #03  true unknown3	HYPPPPPP
b5 #exact  false food()	NTSOMOOO
b5 #exact  false food3	OYJPOPPP
b5 #exact  false unknown2	XJOPPPPP
b5 #exact  false unknown3	LTTOOOOO
b5 #exact  true chatter	NTPPPPPP
b5 #exact  true detail	OUNPOOPP
b5 #exact  true detail(-	J_MONOOO
b5 #exact  true food()	O\\KONOOO
b5 #exact  true food(-	MUPPOPPP
b5 #exact  true food2	HZPPOOPP
b5 #exact  true food3	JYNPOPPP
b5 #exact  true measure	MMOPOZOO
b5 #unit  false food()	OSUOMOOO
b5 #unit  false unknown3	IZOPOPPP
b5 #unit  true detail(-	MZMOOOPO
b5 #unit  true food()	I]MPOOPP
b5 #unit  true seller	KWPPOOPP
b5 #w0  false detail(-	PTLPPPPP
b5 #w0  false food()	MTUOMPOO
b5 #w0  false food3	OVMPPPPP
b5 #w0  true unknown3	KUPPPPPP
b5 #w1  false detail	UNOPOPPP
b5 #w1  false food()	MVQOOOOO
b5 #w1  true chatter	SMPPPPPP
b5 #w1  true detail	PROPPPPP
b5 #w1  true food(-	I[MPOOPP
b5 #w2  false food()	PTPOOPOP
b5 #w2  false food2	VMOPOPPP
b5 #w2  false unknown3	XLOPOPPP
b5 #w2  true detail()	TMPPPPPP
b5 #w2  true food(-	JZNPPOPP
b5 #w2  true measure	VNPPONPP
b5 #w3  true chatter	MTPPPPPP
b5 #w3  true food2	IXPPPPPP
b5 a  false chatter	SPOPOPPP
b5 a  false chatter(-	NXNONOOP
b5 a  false detail	MSSPNPPP
b5 a  false food()	K^MONOOO
b5 a  false food(-	N\\JONOOO
b5 a  false food3	JVSPNPPP
b5 a  false measure	MNOPOYOO
b5 a  true chatter(-	JYOPOOPP
b5 a  true detail(-	MWNPOOPO
b5 a  true food()	NWMPOOPP
b5 a  true food(-	OWMPOOPP
b5 a  true measure	HRPPPWPP
b5 a  true measure()	JNPPN[OO
b5 a  true measure(-	MTOPPPPP
b5 asize  true unknown3	ULPPPPPP
b5 aunit  false detail	VSMOLOPO
b5 aunit  false detail(-	OYNOMOOO
b5 aunit  false food()	LXSOMOOO
b5 aunit  false food(-	NZPOLOOO
b5 aunit  false unknown2	]JNOOOOO
b5 aunit  true #02	OUPPPLPP
b5 aunit  true detail(-	LZMOOOOO
b5 aunit  true food()	RVLOOOOO
b5 aunit comma true detail	XIPPPPPP
b5 aunit with true food()	OJWPPPPP
b5 measure  false detail	MWMPOPPP
b5 measure  false food()	NTPOOPPP
b5 measure  false food(-	PQQPOPPP
b5 measure  false measure	PNOPPYMN
b5 measure  true food()	H\`KPOOPP
b5 measure  true food(-	OPSPOPPP
b5 measure  true unknown3	JWPPPPPP
b6 #01 name 	IOPPZOOP
b6 #02 name 	MINP]PPP
b6 #03 name 	HMOP^POP
b6 #04 name 	HJMPbPPP
b6 #05 name 	IJNP\`PPP
b6 #unitcup name 	PLNPVPPP
b6 #w0half name 	RNOPTNNP
b6 #w0three name 	NNPPUPPP
b6 #w2 name 	GINPcPOP
b6 #w3 name 	KJNP]PPP
b6 196 name 	PMMPVPPP
b6 7up name 	MMNPWPPP
b6 ^ part 	MNPOXNQO
b6 ^ part and	OKYPNPPP
b6 ^ undefined 	a[GJFXHM
b6 ^ undefined and	aPKNLNNN
b6 ^ undefined colon	\\WINMOLN
b6 ^ undefined comma	W[HMKSLO
b6 ^ undefined in	bRLNMHNN
b6 ^ undefined line	VTLOMNNR
b6 ^ undefined on	\\TINLPNN
b6 ^ undefined on ,	PVMPNNPP
b6 ^ undefined stop	VYIMKVMM
b6 ^ undefined with	ZVINLSNN
b6 activia name 	ONMPVPPP
b6 adobo name 	QQKPSPPP
b6 affogato name comma	OMVPNQPP
b6 aioli name 	PTMPORNP
b6 air name 	MRMPUPPP
b6 albap name 	ZONPNOKP
b6 albap name in	VOOPMPPP
b6 alfredo name 	MWMPPPPP
b6 americano name 	RUQPJNQO
b6 americano name with	WQKPNPPP
b6 animal name 	PNPPSPPP
b6 anmitsu name with	OJWPPPPP
b6 anmitsu part 	MPXPKPPP
b6 anna name 	PXPPIPPP
b6 anpan name 	PQTPLPOP
b6 appam name 	SRMPMORP
b6 apple name 	USLONQQO
b6 apple name and	RTNPPNOP
b6 apple name colon	NOMPSOTP
b6 apple name comma	SPPPMQOO
b6 apple name with	SVLPMOPP
b6 apricot name 	SOOOUOLO
b6 arepa name with	NMWPOPPP
b6 asahi name 	NNHP]POP
b6 asparagus name 	RYNOMNNO
b6 asparagus part 	KPPPVPPP
b6 avalakki name with	PNSPOPPP
b6 avocado name 	MUJPQOUO
b6 avocado name and	QSOPMJVP
b6 avocado name on	MNKPZPPP
b6 avocado name with	OZIPOPPP
b6 ayam part 	OOOPXPLN
b6 baby part 	PJUPPVLO
b6 bacon name and	QROPQNOP
b6 bagel name 	XQQNJOPP
b6 bagel name and	MZOPLPPP
b6 bagel name comma	SOSPMPPP
b6 bagel name line	NVNPNPPP
b6 bagel name with	TNQPNPPP
b6 bagel part and	MOTPPPPP
b6 bagel part on	NLTPPRPP
b6 bagel part with	PVLPOPPP
b6 baguette name 	XPMSKOOO
b6 bailey part 	QPOPPPIW
b6 bajji name 	ROQPNMTP
b6 bake name 	NPTPKPTP
b6 baked name 	LNMPYPQP
b6 baklava name 	TPPPNPOP
b6 baleada part 	SOTOKPPP
b6 ball name in	ONRPSOPP
b6 banana name 	TULPKPQO
b6 banana name and	VSNOJQOO
b6 banana name comma	SPQOLRNO
b6 banana name in	TOOPOOPP
b6 bao name and	PSPPLSOP
b6 bar name 	SPVOKQNN
b6 bar name with	PJMPZPPP
b6 bar part 	TNLOUOOP
b6 barley name 	NNMPWPPP
b6 barra name and	PUPPLPPP
b6 basil name 	OWNPLPPP
b6 baskinrobbin name 	JPOPWPPP
b6 bassaru name 	PTNPNPPP
b6 batik name 	VLNOPOQP
b6 bean name 	LPOQTQNR
b6 bean name comma	KOQOUPRO
b6 beansprout name 	PSLPQPPP
b6 bear name 	MOOPOOXO
b6 beef name 	KNOPXOPP
b6 beef name and	OFOP_OPP
b6 beef name comma	MRROOQPP
b6 beef name with	OQIPWPPP
b6 beef part 	KPMPZPPP
b6 beehoon name 	UTJPNPPP
b6 beet name comma	OROPPPPP
b6 belly name 	RQLQPPPP
b6 belvita name 	ONOPOMXP
b6 ben name 	MMNPYPOP
b6 bento name 	WLSQJPPO
b6 bento name with	PJXPOPPP
b6 bento part 	SORPOPPP
b6 bento part and	OJVPPUNN
b6 bhaat name 	WTJPLPPP
b6 bhaji name comma	ONNPUPOP
b6 bhakri name 	NTOPNKVP
b6 bhurji name with	PSMPPPPP
b6 bibimbap name with	NMUPNRPP
b6 bibimbap part 	QQTPJPPP
b6 bingo name 	IOOPZPOP
b6 bingsu name 	ROOPMOSP
b6 bircher part comma	PMSPPPPP
b6 biryani name 	NNVQIPUO
b6 biryani name with	PWJPPPPP
b6 biryani part 	UNQOJPKW
b6 bite part 	RPLPSPTL
b6 black name 	LOMPZPOP
b6 blizzard name 	POUPIPSP
b6 blt name on	OMUPOPPP
b6 blt name with	ULPPOPPP
b6 blue name 	LOPPUPPP
b6 blueberry name 	RTLPORNP
b6 board name with	OJVPPQPP
b6 boat name 	PJNPXPPP
b6 bob name 	ONKPZOOP
b6 bodega part 	POVPMPPP
b6 boiled name 	OKSPSPQO
b6 bol name 	IMWPSPPP
b6 bolognese name line	PIWPPPPP
b6 bolognese part 	PLTPPSNP
b6 bolognese part line	PKVPPPPP
b6 bolognese part on	PTLPPQPP
b6 boost name 	LNOPYPOP
b6 boss name 	NNOPVPPP
b6 bournvita name with	PJVPPPPP
b6 bowl name 	SJ^PEQOO
b6 bowl name colon	XLSOLQNO
b6 bowl name with	PH\\PONPP
b6 bowl part 	NEWSTOPP
b6 bowl part and	OJVOPRPP
b6 bowl part colon	PKUPPPPP
b6 bowl part comma	UFZONPNO
b6 bowl part line	PIYPOPPP
b6 boy part 	OOWPJPPP
b6 braised name 	NMPPVPPP
b6 bran name 	PWNPMPNP
b6 bratwurst name in	LSMPPTPP
b6 bread name 	NZNOKORO
b6 bread name and	OTOOOPOO
b6 bread name with	QMKPXPPP
b6 breakfast name 	ONSPQPPP
b6 breakfast part 	POTPMPPP
b6 brekky part comma	PMSPPPPP
b6 britannia name colon	PPPPWPKO
b6 broccoli name 	MTMQNPRP
b6 broccoli name and	PTOPMPPP
b6 broccoli name with	PVIPRPPP
b6 broth part 	OONOVPPP
b6 broth part and	NLUPPQPP
b6 browny name 	WPPOMOOO
b6 browny name with	RSHPSPPP
b6 buckwheat name 	OKTPSPQP
b6 buddha name 	DOOP^PPP
b6 bueno name 	QPOOUPMP
b6 buldak name 	RMNMZOMP
b6 bulgur name 	MUQPMPPP
b6 bun name 	VPLOPOPP
b6 bun name comma	NQTPVOML
b6 bun part 	PPKPUPPP
b6 bun part and	MOVPNPPP
b6 burger name 	TORRMMOO
b6 burger name comma	TONPORPP
b6 burger name on	VPPPMNPP
b6 burger name with	QIYPMPPP
b6 burger part comma	SMSOOQOO
b6 burger part in	NNSPOSPP
b6 burger part on	VPPPPKPP
b6 burrata name 	OVMPLNUP
b6 burrata name with	OWLPOPPP
b6 burrito name 	XPOPKOQO
b6 burrito name with	PHUPRROP
b6 burrito part comma	TMQPOPPP
b6 buta name 	MPKPYOQP
b6 butter name 	QULOTOLR
b6 butter name and	JSQOSPPO
b6 buttermilk name 	RPUPIPPP
b6 cabbage name 	OTKPQRPO
b6 cabbage name comma	MRUPMPPP
b6 cabbage name with	PMMPVPPP
b6 caesar part 	RNQTJPPP
b6 caf name 	NMOPWPOP
b6 cake name 	VMRNMLVO
b6 cake name and	SMOPPNUP
b6 cake name comma	TRIOUNOO
b6 cake part 	OOLOVOSO
b6 candy name 	RMNPTPPP
b6 cane name 	OOOPWOMP
b6 canele name and	IRPPOVPP
b6 canned name 	PLOPUPPP
b6 cannelloni name 	QQNPNORP
b6 cantaloupe name 	RVNOJTNP
b6 cappuccino name 	VNSOJQOO
b6 cappuccino name with	TLQPOOPP
b6 caramel name 	MJLP_PPP
b6 carrot name 	VOKOSQMO
b6 carrot name comma	NRKPUPPP
b6 carvery name with	PIXPOPPP
b6 cashew name 	XNLOMPSP
b6 cashew name comma	VQOOONNO
b6 cauliflower name 	SJKPXPQP
b6 cauliflower name and	KSPPMUPP
b6 cauliflower part comma	OOXPLPOO
b6 cava name 	RMLOVPPP
b6 cbd name 	OOVPLPPP
b6 celery name 	LSKSSPPP
b6 celery name with	LXNPOPPP
b6 cereal part 	PRJPTPPP
b6 cevich name 	PPVPJRNP
b6 cha name 	KLVPRPQP
b6 cha name with	XJOPPPPP
b6 chaat name 	TJWPMRNP
b6 chai name 	SNTPJQQP
b6 chai name on	ONVPNPPP
b6 cham part 	OUKPRPPP
b6 champon part 	POVOLPPP
b6 chapati name 	SULPKQPP
b6 chapati name with	PWLPNPPP
b6 chawal name 	VRNPKPPP
b6 chawal name with	PSNPPPPP
b6 chawal part and	PLUPOPPP
b6 cheddar name 	ROMPQSNP
b6 cheddar part 	NPNPRPUM
b6 cheese name 	NNKOUQTO
b6 cheese name and	PNMOUNSO
b6 cheese name colon	MNMPZPOP
b6 cheese name madewith	NOOOVPPP
b6 cheese name on	SJVPOPOP
b6 cheese name with	ONNPVPPP
b6 cheese part 	RNMOROSO
b6 cheese part on	MKVPNTPP
b6 cheeseburger name 	OPURKPOP
b6 cheeseburger name and	MSOOKXOO
b6 cheeseburger name comma	PPLPVPNP
b6 cheeseburger name on	VPNPQLPP
b6 cheeseburger part 	NOWNOPPP
b6 cheesesteak name with	PMTPPPPP
b6 cheeto name 	OONPVPPP
b6 chef name 	PLMPXPPP
b6 chestnut name 	NOQONOVP
b6 chicken name 	MRKPVOQP
b6 chicken name and	LQMOWOOO
b6 chicken name comma	OTIRSTMO
b6 chicken name in	LLXPPPPP
b6 chicken name madewith	PMTPOPPP
b6 chicken name with	MVLOSQOO
b6 chicken part 	NSOPQPMR
b6 chikuzenni name 	PSOPMPQP
b6 chikuzenni part 	PPOPQOLV
b6 chilaquile name with	PUKPPPPP
b6 chili name 	LOKPXSJU
b6 chili name madewith	OOSPNRNP
b6 chili name with	OXKPOPPP
b6 chilla name 	NSNPOJWP
b6 chilla name with	OYJPOPPP
b6 chip name 	NSOOLQSP
b6 chip name and	TSOOJROO
b6 chip name with	OYJPNPPP
b6 chip part 	SOKPRPOR
b6 chirashi name 	VNOPOPOP
b6 chobani name 	PNNPUPPP
b6 chocolate name 	SLIRVOQO
b6 chocolate name madewith	PNLPWPPP
b6 chocolate name stop	OJOPWPPP
b6 chocolate part and	NNYOMPOP
b6 chop name 	NSQQMPQO
b6 chop name with	NYJPPPPP
b6 chop part 	OPKPWPPP
b6 chowder name 	WPOPLQNP
b6 chunk name 	MJZPOPPP
b6 chutney name 	QXLPKPOQ
b6 cinnamon name 	OKNPWPPP
b6 clam name and	MMOPWPPP
b6 clam name comma	PRIPVPPP
b6 clementine name 	YPNOJROO
b6 clif name 	LPOPXPNP
b6 clif name and	JTPPOUOP
b6 club name colon	WPPPPMMP
b6 cocktail part 	POLPTPPP
b6 coco name 	NNMP[ONP
b6 cocoa name 	PLOPUNRP
b6 coconut name 	RJPPUNRP
b6 coconut name comma	MOKPVONV
b6 cod name with	ORIPVPPP
b6 coffee name 	TRSPJOOO
b6 coke name 	WMMOROPO
b6 coke name and	VPPPPKPP
b6 cold name 	NMOPWPPP
b6 coleslaw name 	QTNPKQQP
b6 congee name 	QVLPMQPP
b6 congee name comma	MTIPUROP
b6 cooked name 	NHNO_POP
b6 cooky name 	MOLOSOXO
b6 cooky name comma	QOMPUQOP
b6 corn name 	XMNNQNNR
b6 corn name on	MJLObOOO
b6 cotta name 	TPPPLPPP
b6 courgetti name 	OWOPKPPP
b6 couscous name 	NPSPNQLU
b6 crab name 	NKNPWPSP
b6 crab name with	OYJPNPPP
b6 cracker name 	VSLOMOPO
b6 cracker name and	MSOOLSRO
b6 cranberry name 	SLOPRROP
b6 cream name comma	RNLPXPMO
b6 crepe name 	UPQOMPOO
b6 crepe part 	OOWOKPPP
b6 crisp name 	SUMPKQPO
b6 croissant name 	\\PMOLLOO
b6 crudite name 	WOLOOPPP
b6 crumble name with	PVJPPPPP
b6 crumpet name 	\\NOPJPOP
b6 crumpet name with	MZLPNPPP
b6 cruskit name with	OWLPNPPP
b6 cucumber name 	RMLPWPOO
b6 cucumber name comma	MWOPMTON
b6 cuisine name 	OMMPZNOP
b6 culture name 	OLMPZPNP
b6 cup name 	OKUPQROP
b6 cup part 	PLWPMPPP
b6 cupbap name 	PMXPLPPP
b6 cupcake name 	WPNOMOQP
b6 cupcake name with	OLVPOPPP
b6 curd name 	OLNPWPPP
b6 curry name comma	SPFOYPOO
b6 custard name 	LNNPXPPP
b6 cutlet name on	OUKPOQPP
b6 cutlet part 	PPUPKPNR
b6 dahi name 	QVNPKPPP
b6 daikon name 	ONNPRTNP
b6 dakgalbi name with	KWOPOPPP
b6 dal name 	SVLPLPOO
b6 dal name colon	PPUPPNPM
b6 dal name comma	PPKPUPPP
b6 dal part comma	OYJPOPPP
b6 danhobak name 	VPKPONSP
b6 date name 	XINOTOPO
b6 date name with	OXLPNPPP
b6 deal name 	PPWPIPPP
b6 deal part 	POKPWPPP
b6 decaf name 	OKOPXPOP
b6 decaf name comma	MOLPXPQP
b6 decaf name with	OPLPUPPP
b6 deli name 	PKQPTPPP
b6 deopbap name 	YMPPMNPP
b6 dinner name with	PIZPMPPP
b6 dip name 	NTOPKQOT
b6 dog name 	TNSPKPPP
b6 dog part 	TPNPOPPP
b6 dogfish name 	KNOPYPOP
b6 don name 	VPQOMNOP
b6 donkatsu name 	WPPJPPPP
b6 donkkaseu name 	UOPPLPPP
b6 doria part 	RNSPMPPP
b6 dorito name 	NIMP[PQP
b6 dosa name 	XNROKJSP
b6 dosa name with	STLPOPPP
b6 dosirak part 	PPMPTPPP
b6 double name 	LORPRTMP
b6 double name comma	OLVPMVLP
b6 doughnut name 	XNRPJOPP
b6 doughnut name with	PJTPRPPP
b6 douhua name with	PWKPOPPP
b6 dressing name comma	PRJPTPQO
b6 dried name 	NLOPXPPP
b6 dried name comma	NNVPNPPP
b6 drink name 	JMWPMQVO
b6 droetker name 	NKLP]PPP
b6 drumstick name comma	MPJO[PPP
b6 drumstick part 	QOMPUOPO
b6 dry name 	QHNO^OOO
b6 dumpling name 	TOMNMPVO
b6 dumpling name comma	VTJPNPPP
b6 dumpling name with	QWIPNPPP
b6 dunkin name 	OKOPZNPP
b6 durian name 	WOMOMKUP
b6 dutchbro name 	MPNPTPQP
b6 edamame name 	QTLPORNP
b6 edamame name in	KPVPPPPP
b6 edamame name with	PTMPPPPP
b6 egg name 	RSKNQPSO
b6 egg name comma	TTLNKSOP
b6 egg name line	UULPOOMN
b6 egg name stop	XPLOMRNO
b6 egg name with	SPLPRPPP
b6 empanada name 	RPLPOOTP
b6 enchilada part in	NNVOOPPP
b6 encik name 	ONNPVPPP
b6 energy part 	PLWPNPPP
b6 espresso name 	WKRONOPP
b6 espresso name with	SRMPOPPP
b6 etouffee part 	PWKOPPPP
b6 extra name 	PLOPYOLP
b6 fage name 	KQJPYNRP
b6 fah name 	OOUPMPPP
b6 fajita part and	PNUPNPPP
b6 famous name 	LMNPZPPP
b6 fan name 	QKWPKROP
b6 fan part 	QMOOTPPP
b6 farmer name 	ONOPTPPP
b6 fashioned part 	PPXPIPPP
b6 feta name 	OOLPUOPR
b6 fiber name 	NPPP\\OHP
b6 fiveguy name 	PMNPYNOP
b6 flake name with	PXJPNPPP
b6 flapjack name 	POOONPUP
b6 flatbread name madewith	NMWPOPPP
b6 flour name 	QPNPRQNP
b6 flour name comma	KSNPTPPP
b6 foam name 	PJOPXPPP
b6 focaccia name 	UPMPNSMP
b6 francomanca name 	LOPP[MMP
b6 french name 	OONPTPPP
b6 fresh name 	NLNPYPPP
b6 freshly name 	OLNPWPPP
b6 fried name 	LLNO\\POP
b6 frittata name 	PVRPFPSP
b6 fritter name 	XPIPNPQP
b6 froyo name 	OOUPMPPP
b6 frozen name 	MKOPZPQO
b6 fruit name 	KNOOYPPP
b6 fruit name and	OMNPVPPP
b6 fruit name comma	NOJPZPPO
b6 fry name 	TUMOJMTQ
b6 fry name and	UTMOKSOO
b6 fry name with	OPMPUPPP
b6 fry part stop	OPPPPOKX
b6 fun name 	STPPJNQP
b6 gado name 	VMOPNPPP
b6 galette part and	VPPPPJPP
b6 gammon name 	PVQPJPPP
b6 garaetteok name 	VOKPOORP
b6 garlic name 	ORKPTPPP
b6 gelato name 	UOPPOPMP
b6 gelato part in	KSNPPTPP
b6 gin name 	ONKPXPPP
b6 ginger name 	PNNPUPPP
b6 gnocchi name 	VRNPQOJP
b6 gnocchi name comma	OQNPOPSO
b6 gnocchi name with	NWLPNPPP
b6 go part 	WONOOOOO
b6 gohan part 	OMVPNPPP
b6 gold name 	NLNPXPPP
b6 good name 	KMMP[PPP
b6 gozleme name with	NVMPPPPP
b6 grade name 	OOPPVLPP
b6 grain name 	PONPTOPP
b6 granola name comma	QPTPKPPP
b6 granola name with	PSNPORNP
b6 grape name 	SNONLOXO
b6 grapefruit name 	PONRNPTP
b6 grapefruit name comma	PPIPWPPP
b6 gravy name 	MTKOVPPP
b6 green name 	OPOPUOKT
b6 green name stop	LLOPZPPP
b6 grey name 	PMKPZOOP
b6 grice name 	MROPMVOO
b6 grill part and	OKWPPPPP
b6 grilled name 	OJNOZNRO
b6 grit name madewith	POMPUPPP
b6 ground name 	ONNPUQOP
b6 guacamole name 	LSNPOPQS
b6 guan name 	PKNPWPPP
b6 gui name 	UOMPOMTP
b6 guk name 	PRLPOTPP
b6 gukbap part 	SOUPKPPP
b6 guksu name with	PRMPPROP
b6 gum name 	OLUPPPPP
b6 gumbo name with	NMUPPPPP
b6 gyg name 	ONOPXOOP
b6 gyro name with	LKZPOPPP
b6 haddock name 	QSTLMQNP
b6 haidilao name 	PPVPJPPP
b6 haidilao part 	POUPMPPP
b6 halal part 	ONVPNPPP
b6 halloumi name 	TUJPLPPQ
b6 ham name and	NMOPXOPP
b6 hamburger name comma	NPMPWPOO
b6 hashbrown name 	SPNPLNUP
b6 hazelnut name 	OKOPXPPP
b6 head name 	LOOPVPPP
b6 heart name 	NPTPNPPP
b6 heytea name 	LKTOXPOP
b6 hiyayakko name 	PTOPMPPP
b6 hole name with	PXIPPPPP
b6 homemade name 	OLNPXPPP
b6 honey name 	ONLOYOPP
b6 hong name 	INNO]OOP
b6 horlick name with	PLTPPPPP
b6 hot name 	JLNP^OOP
b6 hotcake name with	OXJPOPPP
b6 hotdog name 	TPPPMPPO
b6 hotdog part and	ORJPUPPP
b6 hotdog part in	KMTPOVPP
b6 huajuan name 	PUPPLPPP
b6 huay name 	NNWOOPPP
b6 huevo name 	LLMP]NPP
b6 hummus name colon	PPPPPKVP
b6 hummus name with	PYHPOPPP
b6 icecream name 	TQORONNP
b6 icecream name in	[OOPNJPP
b6 iced name 	PKMOZOPO
b6 idiyappam name 	PTPPLMSP
b6 idli name 	QNLPQNWP
b6 idli name with	OZIPOPPP
b6 ikan name 	MNNPXPPP
b6 injera name 	OVPPLPPP
b6 inside name 	OOOPXMMP
b6 ipa name 	YONPNPLP
b6 ipa name comma	WOLPNMSP
b6 irvin name 	PJMPYPPP
b6 italian name 	MMUPQPPP
b6 jagariko name 	PPVPJPPP
b6 jalebi name 	WNOONPPP
b6 jam name 	QULQMSLP
b6 jamba name 	ONOPWMOP
b6 jambalaya name 	WOOPNOOP
b6 jamun name 	VOOPNPPP
b6 jelly name on	NNPPWMPP
b6 jelly part on	OOVPMPPP
b6 jerry name 	OMOPTPPP
b6 jinro name 	LNNPVPTO
b6 jokbal name 	ORNPNPTO
b6 juice name 	OMTPPPPO
b6 juice name and	NSJPVQPP
b6 juice name with	OHVPSPPP
b6 juice part 	KNTPQRTL
b6 juice part and	PIWPPPPP
b6 juice part comma	OKWPOPPP
b6 k name with	OUMPOPPP
b6 kachang part 	OOTPNPPP
b6 kaisendon name 	WOPPJPPP
b6 kale name 	ROOPSPNP
b6 kalguksu part 	POUPMPLU
b6 kangkong name 	QSNQNPPP
b6 kari name 	PPOPJPXP
b6 katsu name 	OJRPUOQP
b6 katsu part 	OOLPVPPP
b6 kazunori name 	ONPPVONP
b6 kettle name 	OOMPUPPP
b6 kfc name 	LLVPUONP
b6 khachapuri name 	MOTOOPPR
b6 khichdi name 	RRSPINRP
b6 kid name 	LPPPPRTO
b6 kimbap name 	QQTPKMTP
b6 kimchi name 	OWKPQQOP
b6 kimchi part 	PNMPVPPP
b6 kinder name 	KOPPVPPP
b6 kinpira name 	OPPPNOLY
b6 kitkat name 	ZOOPOPIP
b6 kiwi name 	ULPOLQTO
b6 kiwi name comma	WRJPNPPP
b6 knish name 	VPPOPPLP
b6 komatsuna name 	PVPPJPPP
b6 kombucha name 	TLWPKPOP
b6 kongguksu name 	TPSPIPPP
b6 korean name 	ONNPVPPP
b6 kraft name 	NOMPVPQP
b6 krispy name 	OOOSTPMP
b6 kueh name 	NKTOUOPP
b6 kulfi name 	QOOPLPUP
b6 kun name 	NMYPLPPP
b6 kurkure name 	QPPPOPRP
b6 kwayteow name and	PSOPNQPP
b6 kwayteow part 	RPJPTPSM
b6 lababdar name 	NROPOWLP
b6 lager name with	YMMPPMPP
b6 lamb name and	PLNPWPPP
b6 lamington name 	VMOPOPPP
b6 laoya name 	MLOPYPPP
b6 lapi name 	MMSPSPPP
b6 large name 	NLNPXSMP
b6 lasagna name 	XQNOKNQO
b6 lasagna name with	SRJPPRPP
b6 lassi name with	OIXPOQPP
b6 lassi part and	PKVPPPPP
b6 latte name 	WMTSHPOO
b6 latte name and	VQOPNNOP
b6 latte name comma	SNPOMOUO
b6 latte name with	VJSPNPPP
b6 lawson name 	NNNPXPOP
b6 leek name 	OIOPZPPP
b6 leek part 	NPPPRPLU
b6 lemak name 	QROSKPPP
b6 lemak name with	RTOPNPPP
b6 lemak part 	QNLPUPPP
b6 lemon name 	MIRPYPPP
b6 lemon part 	PPLUOPPP
b6 lentil name and	OPOPSPPP
b6 lentil part 	JTLPUPPP
b6 lettuce name 	MUJPUQPP
b6 lettuce name and	OUPPMPPP
b6 liangpi name 	QOSPMPPP
b6 lime name 	TKOPVONP
b6 lindor name 	YOMNOPNP
b6 linguine name 	KPSONMXP
b6 lolly name 	URNOOOOP
b6 lunch name 	PNNPTPPP
b6 mac name 	UPPLNPRP
b6 macaron name 	WRQOJONP
b6 macchiato name 	KOYPLORP
b6 mackerel name and	PKOPVPPP
b6 mackerel part 	PPPPPPTL
b6 maggi name 	PPNPUTJP
b6 maggi name with	OVKPOQPP
b6 makguksu part 	NOUPNPPP
b6 maki name 	RMNPTLTP
b6 malantou name with	PLOPUPPP
b6 malatang name 	NNWRMPOP
b6 malatang part comma	OMTPPPPP
b6 mamak name 	MOWPMPPP
b6 mandarin name 	NQMPPNVO
b6 mango name 	RNLRRORO
b6 mango name comma	TQMPKPUO
b6 mango name with	OWKPOPPP
b6 mantou name 	OPOPNZJO
b6 maple name 	PMOPUSMP
b6 marg name 	VRMQJPPP
b6 margherita name with	PJVPPPPP
b6 marinara name with	PIXPOPPP
b6 marksandspencer name 	LMNPZPOP
b6 marmalade name 	PUPPKPPP
b6 masala name 	QPNPRULO
b6 mash name 	OUSPIPPP
b6 matcha name 	KMQPWPQP
b6 matcha name with	PHYPOPPP
b6 matcha part 	PJWPPQOP
b6 mate name 	NPVPLPPP
b6 mayonnaise name 	MOKPXOQP
b6 mayonnaise name with	MWMPOPPP
b6 mcdonald name 	OIOP\\PNP
b6 me name 	NPKPWPPP
b6 meal name 	QNTPLPQP
b6 meal name on	WOMPOMPP
b6 meal name with	PIYPOPPP
b6 meat name 	PMLPWNRP
b6 meatball name 	LRMOSOUP
b6 meatloaf name madewith	PPJPVPPP
b6 medame part 	TPKPQPPP
b6 mee name with	VKQPOPPP
b6 mee part 	SMROQNNQ
b6 meiji name 	MQNPXOOP
b6 mein name 	VOKSMQQO
b6 mein part 	NOSPPPMS
b6 melon name with	PNKPWPPP
b6 melt name 	XPNPHOTP
b6 merlot name with	VMNPOPPP
b6 mess part 	OPVPKPPP
b6 mian part 	UOLPQPOP
b6 milk name and	NWNOOROO
b6 milk name colon	NNIO\\ONS
b6 milkshake name 	TNRMOOQP
b6 milkshake name madewith	POSPNPPP
b6 milkshake name with	PIWPPPPP
b6 milkshake part 	WPOPJPPP
b6 milo name in	OSMPPRPP
b6 minestrone name 	ZMPONOMP
b6 mint name 	PMMPWPPP
b6 miso name 	OPLOVQOP
b6 mixian part 	NPPPRPPP
b6 mocha name 	ROTPNPOP
b6 mochi name 	UOMPMOSP
b6 mochi part 	[NMONOOO
b6 mocktail part 	OPNPRPKW
b6 momo name with	PWLPNPPP
b6 monsieur part 	POXPIPPP
b6 mosburger name 	PPWPJPPP
b6 muesli name 	OSMPKPWP
b6 muesli part 	POWPJPPP
b6 muffin name 	QUMOLPRP
b6 muffin name comma	PMLPXPPP
b6 muffin name with	LQPOSQOO
b6 muffin part and	PIYPPPPP
b6 muscat name 	TLOPONTP
b6 mushroom name 	RNKPUPOQ
b6 muxurou name 	OPKPPVPP
b6 naan name 	PSOPNUKQ
b6 nacho name 	QPNPNONV
b6 nacho part 	PJVPPPMS
b6 nando name 	OMNP_MJP
b6 nasi name 	NYMPJOUP
b6 natto name 	QTOPLORP
b6 neck name 	UONPOPPP
b6 nectarine name 	XSMOLKQP
b6 negroni part 	MOWPNPPP
b6 nesquik name with	PJVPPPPP
b6 nonfat name 	MKMO[PRO
b6 nongshim name 	PNPPVNOP
b6 noodle name 	RPTQNMOO
b6 noodle name and	OTNPOQPP
b6 noodle part comma	OOTONPKU
b6 noodle part line	NVMPOPPP
b6 noodle part with	PULPOPPP
b6 nut name and	OIOPYQPP
b6 nut name with	SPLPTNPP
b6 nutrisoy name 	OPMPTPQP
b6 o name 	LPOOVPPP
b6 o part 	VOQOJPTO
b6 oat name comma	YRHPNPPP
b6 oat name with	NWNPMPPP
b6 oat part 	SJXPKPQP
b6 oat part and	OKVPPQPP
b6 oat part comma	PIVPOSPP
b6 oatcake name with	N[JPNPPP
b6 oatmeal name 	SRSOKQMO
b6 oatmeal name and	VMUPIPPP
b6 oatmeal name comma	SVLPMPPP
b6 oatmeal name in	PKZPONOO
b6 oatmeal part 	PQGPWRNP
b6 ochazuke part 	RJWPMPPP
b6 oden name 	PJYPMPPP
b6 offal name 	UPLPOKUP
b6 oiko part 	VPLPNPPP
b6 oil name 	QPKORNTR
b6 oj name 	MLSTNROP
b6 okonomiyaki name 	KMVPMPSS
b6 old name 	MNOPZONP
b6 olipop name 	POXPIPPP
b6 olive name comma	UPMPOPPP
b6 omelette name 	YNMOKUMP
b6 omelette part with	NTMPOQPP
b6 omurice part 	OOPPRPVK
b6 one name 	OOOPYPKP
b6 onigiri name 	RUPPHPPP
b6 onigiri name with	PKVPPPPP
b6 onigiri part and	RMRPOPPP
b6 onigiri part comma	JWOPPPPP
b6 onion name 	KRLOXNRO
b6 onion name comma	LSPPRQPP
b6 oolong name 	PMUOPOPP
b6 oporto name 	OOOPTPPP
b6 orange name 	WTLOOLPP
b6 orange name comma	SPOPLOOT
b6 orange name stop	UPPPPLPP
b6 over name 	RFLP^PPP
b6 oyakodon part 	PNUPMPPP
b6 oyster name with	OLVPPPPP
b6 ozoni part 	UOSOKPOO
b6 packet name 	PMSPPPPP
b6 pad name 	NMMRUOQP
b6 padang name 	SMYPIOOP
b6 paella name with	PLUPPPPP
b6 paella part 	POSPNPVK
b6 pakora name 	MRNONOXO
b6 pancake name colon	TTKPMROP
b6 pancake name comma	UPLPPOPP
b6 pancake name madewith	QMUPNPPP
b6 pancake name with	PXJPOQPP
b6 pancake part 	PKUPPQOP
b6 pane name 	KOOPWPPP
b6 paneer name 	TNJPSSNP
b6 paneer name comma	PVLPNPPP
b6 panera name 	MNTPUNOP
b6 panera part 	OOLOWPPP
b6 panini part 	PNUPNPPP
b6 pao part 	PQJOUPPP
b6 papajohn name 	LOTPRPPP
b6 pappu name 	MWOPNPPP
b6 paratha name 	QTNOLMUP
b6 paratha name comma	PRSPKPPP
b6 paratha name with	PYJONPOO
b6 parfait name 	UNUPKOPP
b6 parfait name with	OKVPPPPP
b6 parmesan name with	LTMPNUPP
b6 pasta part 	SOROLPSP
b6 pastrami name and	PKPPVPPP
b6 pastrami name on	NLLP[PPP
b6 pastry name comma	LOMPXPPP
b6 pastry name with	PNYPJPPP
b6 pasty part 	VOSPIPPP
b6 patty name 	VUNQKMNP
b6 patty name and	KXMPORPP
b6 patty name with	PWMPLPPP
b6 pav name 	YSLOLONP
b6 pav name colon	NOYPKPPP
b6 pav name comma	PHXPORPP
b6 pav name with	RKTPOPPP
b6 pea name colon	OPLPTPNU
b6 pea name comma	NNNPWPOQ
b6 pea name stop	OPLPUPPP
b6 peach name 	TMNPSOPP
b6 peach name comma	[PNPMLOP
b6 peanut name 	UMMOQPNS
b6 pear name 	URMOMTMO
b6 pear name colon	QPJPVPQP
b6 pecan name 	VJNOUMPP
b6 penfold name 	LNOPXPOP
b6 penne name in	QTMPNPPP
b6 pepper name 	OOJPXPQP
b6 pepper part and	NOXPLPPP
b6 pepsi name 	ONNPUPPP
b6 pesto name 	MPNPTOLV
b6 pho name 	\`LLOOOLP
b6 pho name and	WPPPOJPP
b6 pho name comma	ULPPOPPP
b6 pho part and	LLYPOPPP
b6 pickle name on	PLNPWPPP
b6 pie name 	NOLOQQWO
b6 pie name comma	RMMPTMSP
b6 pie name in	VPKPPPPP
b6 pie name with	NWOONOOP
b6 pie part and	PNYPJPPP
b6 pilau name 	PMOPTPPP
b6 pineapple name 	PNNPUPPP
b6 pinkberry name 	IPRPUOQP
b6 pistachio name in	HPYPOPPP
b6 pita name 	PRPPORNP
b6 pita part comma	MNWPOPPP
b6 pizza name 	SMNTQPOO
b6 pizza name colon	PPPPOPTN
b6 pizza name comma	MRQOSOQO
b6 pizza name in	ZONOONNN
b6 pizza name stop	TOSONLPP
b6 pizza part 	MRSONSMP
b6 pizza part comma	ONUPMOUL
b6 pizzaexpress name 	JMNP\\PPP
b6 pizzahut name 	NMMPYPPP
b6 plain name 	OLOPWPPP
b6 plate name with	PJXPNPPP
b6 plate part comma	PKVPOPPP
b6 platter part and	PLTPPPPP
b6 playabowl name 	JOOPXPPP
b6 ploughman name with	PJVPPPPP
b6 plum name comma	ZMLPNPOP
b6 pocket name comma	OLNPWPPP
b6 pocky name 	PMMPVPPP
b6 pok name 	POTPNROP
b6 poke name 	LNOPYOPP
b6 poke name on	PNUPNPPP
b6 poke part comma	OKVPORPP
b6 pomelo name 	UPMPPOPP
b6 pongal name 	RQOPMOSP
b6 pop name with	PUMPOPPP
b6 popcorn name 	QOSOMPRN
b6 poptart name 	SNTPNPNP
b6 pork name 	OPJPWOPP
b6 pork name and	OIOP[PPP
b6 pot name 	POQPNQRO
b6 pot part with	OXKPOPPP
b6 potato name 	NXHOVNOP
b6 potato name and	QLMTRROO
b6 potato name comma	OOOOUOOQ
b6 potato name line	PVOPLPPP
b6 potato name with	RSKOSPOO
b6 potato part and	OOVPMPPP
b6 potato part comma	LPXPLQOP
b6 potpy name comma	OOTPLNTP
b6 potpy name with	VPPPPJPP
b6 potpy part 	IONPZPPP
b6 powder name colon	NOIP\\PPP
b6 power name 	MMOP[LOP
b6 pressed name 	OLOPVPPP
b6 pretzel name comma	KPMOXROO
b6 prince name 	MKLP]PPP
b6 pringle name 	MOTPLPUP
b6 pro part 	YNNOOPNO
b6 prosciutto name and	PJPPWPPP
b6 prosecco name 	WNMOONRO
b6 protein name 	OJSPVPNP
b6 protein part 	WRNPPPKN
b6 pudding part 	QQMORPQO
b6 pudding part comma	NJYPNPPP
b6 puff part 	PPMPSPPP
b6 pulao name 	PWOPJRNP
b6 pumpkin name 	NPMPUQPP
b6 pupusa name with	NQMPTPPP
b6 puri name 	J[ROJOQO
b6 qingtuan name 	PNVPMOQP
b6 qingtuan part 	RNJPXPOP
b6 quesabirria name with	LWNPOPPP
b6 quesadilla name 	UOOOPPOP
b6 quesadilla part and	NLUPPRPP
b6 quesadilla part comma	PSMPPPOR
b6 quinoa name with	QQNONUOO
b6 raita name 	QXMPJTLQ
b6 ramen name 	RNSQMMRP
b6 ramen name in	WNNPONPP
b6 ramen part 	RLUOOOOP
b6 ramen part comma	PLUPOPPP
b6 ramen part with	MUKPPTPP
b6 ramyeon name with	PUKPPQPP
b6 raspberry name 	PMLPWRPO
b6 ratatouille name 	PQTPKPPP
b6 ratatouille part 	PRSPKPPP
b6 ravioli name 	QSPPLMSP
b6 ravioli name comma	PKXPMPPP
b6 raw name 	KHKOeOOP
b6 raw name colon	MNFP\`POP
b6 raw name comma	LOLPZPQO
b6 ready name 	JOOPYPPP
b6 red name 	ILOP]PPP
b6 reese name 	QOOPWPKP
b6 reuben name 	NOXPMOOP
b6 reuben name with	KORPPTPP
b6 reuben part 	POXPJPPP
b6 rhubarb name 	PVOPJPPP
b6 rhubarb part 	KPOPYOOP
b6 rib name in	PMUPOPPP
b6 rice name 	WRNOHNNV
b6 rice name comma	OTLORPMS
b6 rice name in	XOKPPPOO
b6 rice name line	YQMPMMPO
b6 rice name madewith	RLRPQPPP
b6 rice name stop	QLVPOPPP
b6 rice name with	OSNOVMOO
b6 rice part 	SMTOMPRN
b6 rice part and	OJWORQOP
b6 rice part comma	QRRQOLPP
b6 rice part with	PMWPLPPP
b6 ring name 	OWNPLRNP
b6 risotto name 	QQPOLSPP
b6 roasted name 	OOMPUROP
b6 roasted name with	PVKPOPPP
b6 roll name 	SMOSKRQO
b6 roll name and	MZMOLROO
b6 roll name colon	QNWONMRO
b6 roll name comma	JPTPSROP
b6 roll name line	NVMPOROP
b6 roll name stop	TRMONORO
b6 roll name with	LNXPNPPP
b6 roll part comma	UJVONPOO
b6 roll part in	VOPPOMPP
b6 rooibo name 	PMOPUPPP
b6 root name 	PMOPUPPP
b6 roti name 	RXLPJSNP
b6 roti name with	NXMPMPPP
b6 rotla name 	OQNPOLWP
b6 royale name comma	MNYPMPPP
b6 rum name and	PONPVPOP
b6 rxbar name 	PMUPNPPP
b6 rxbar part 	PPIPWPPP
b6 ryvita name with	NYKPOPPP
b6 sabzi name 	OVMPMTKS
b6 sago part 	SOLPSPPP
b6 sagu name 	VRNPNPMP
b6 sainsbury name 	LNOPYPPP
b6 salad name 	QNWQLSMN
b6 salad name and	QPLUOPOP
b6 salad name colon	OKYOMRRM
b6 salad name comma	PPMOUPPO
b6 salad name madewith	RKKPZPPP
b6 salad name on	KNOPWQPP
b6 salad name stop	TQQOMPKT
b6 salad name with	QGVOUOOO
b6 salad part 	OITQSNQQ
b6 salad part comma	NL[OMPPO
b6 salad part line	PJWPPPPP
b6 salad part stop	TQMOOQLS
b6 salady name 	NJOPYPPP
b6 salami name 	PXMPKQOP
b6 salat name 	JPRPNPWP
b6 salat part 	VPJPPPPP
b6 salmon name 	ROLOWQON
b6 salmon name with	UVHONPOO
b6 salmon part comma	PKVPPPPP
b6 salt name 	MKNP]ONP
b6 saltine name 	ULNPONUP
b6 samgyetang name 	TORPJPQP
b6 sandwich name 	[PPOIPOO
b6 sandwich name colon	ONYOLPOP
b6 sandwich name line	OWMPOPOP
b6 sandwich name madewith	RMUOMPOO
b6 sandwich name with	LF\\OSQOO
b6 sandwich part 	RMQOSMOQ
b6 sandwich part colon	PIYPOPPP
b6 sandwich part comma	PKVPOPPP
b6 sandwich part on	QLYOKPOP
b6 sandwich part with	LNXPOPPP
b6 sangria name 	TOQPLOQP
b6 sangria name with	VMNPOPPP
b6 sangria part comma	OPPPPPMT
b6 sauce name and	PPMOUPOO
b6 sauce name comma	RKKPYPPP
b6 saunf part 	MPNPUPPP
b6 sausage name 	NOLPTPQQ
b6 sausage name comma	MVMOQQOO
b6 sayur name 	NLOPWPPP
b6 scampi name and	PMPPTPPP
b6 scampi part 	POVPLPPP
b6 schnitty name with	PTOPNPPP
b6 schnitzel name comma	OQSPMPPP
b6 scone name 	[TKOLOMO
b6 seabass name with	PSNPOPPP
b6 seafood name 	MOOPVPPP
b6 seasoning name 	LTMORROP
b6 seasoning name comma	OMLPXPPP
b6 seed name colon	NOUPNPPP
b6 sencha name 	UOMPPPPP
b6 serve name with	OULPOQPP
b6 set name 	NIVPRROP
b6 set name with	PLUPPPPP
b6 set part and	OJYPOPPP
b6 set part comma	OLXPNPOP
b6 seveneleven name 	PMOPUPPP
b6 shabu part line	PMUPOPPP
b6 shake name 	SJYOKTLP
b6 shake name with	OE\\POPPP
b6 shake part 	VKQOQNQO
b6 shake part comma	PGYPPQPP
b6 shake part line	PJWPPPPP
b6 shawarma name 	SNNPUPMP
b6 sheera part 	POUPLPPP
b6 shiro name 	KXNPOPPP
b6 shogayaki name 	NKVPPQPP
b6 shogayaki part 	POUPLPPP
b6 shokupan name with	PSNPPPPP
b6 shrikhand name 	VQIOORPP
b6 shrimp name 	PLONUOSP
b6 shrimp name comma	VVOPKQLO
b6 shrimp name with	PPJPWPPP
b6 si name 	KVPPOPPP
b6 siakap name 	OQOPTONP
b6 siam name 	YOOOONLP
b6 sicilian name 	PLOPUPPP
b6 single name 	NMPPVPPP
b6 skewer name 	USMONOPP
b6 skewer part comma	MOOPOOLZ
b6 skyr name 	ZRMOIPPP
b6 slaw name with	OMUPOPPP
b6 slice name 	PUMPNPPP
b6 slice part 	NOUPOPPP
b6 slow name 	MPMPWPPP
b6 smoothy name 	VNSOIRQO
b6 smoothy name with	OD_POPPP
b6 smoothy part 	PITOTPQO
b6 smoothy part and	SEYPOPPP
b6 smoothy part comma	OE^POROO
b6 smoothy part line	PKVPPPPP
b6 snap name 	PPPPOULP
b6 snapper name 	PWOPKPPP
b6 soba name with	RNTPONPP
b6 soi part 	PNIPYPPP
b6 soju name 	WPLPNPPP
b6 somen name with	MYLPPPPP
b6 soto name 	PONPSROP
b6 soup name 	TRPQJQON
b6 soup name and	WRMOMPOO
b6 soup name line	RSLONUMO
b6 soup name madewith	LOWPOPPP
b6 soup name with	NOVOMROO
b6 soup part 	MLURROPO
b6 sour name with	PKUPOPPP
b6 sourdough name with	OXJPOROP
b6 soy name 	OLQPTPPP
b6 spaghetti name 	RRSNMOPP
b6 spicy name 	OLOPVPPP
b6 spider part with	PMTPPQPP
b6 spinach name comma	TRJPQQPP
b6 sponge name 	XPOPLOPP
b6 spread name comma	PMNPVPPP
b6 square name 	UONOOPPP
b6 squash name comma	NNOPTPPP
b6 squash name with	PYIPOPPP
b6 squid name with	OXJPOPPP
b6 star name 	LOOPYNOP
b6 steak name 	VRMMNMRP
b6 steak name stop	OWMPNPPP
b6 steak part and	PSMPPPPP
b6 steamed name 	RJNOZPNP
b6 stew name 	OTLTOPOP
b6 stew name comma	RXJOMPOP
b6 stewed name 	ONOPTPPP
b6 stirfry name 	PONPRROP
b6 stirfry part and	TLQPOPPP
b6 stirfry part comma	QIWPOROP
b6 store name 	OHSPVPPP
b6 stroganoff name 	LPPTOORP
b6 stroopwafel name 	LUPPPPPP
b6 stuffing name comma	ORKPUPPP
b6 sub name 	UNPPLPTO
b6 substitute name comma	OPEP]PPP
b6 subway name 	MMPO[OMP
b6 suey name comma	KOMPYPPP
b6 sugar name 	MQJPWNSP
b6 sugar name comma	QMLPWPPP
b6 sukiyaki name with	OYIPOPPP
b6 sukiyaki part 	OMWPLORP
b6 sundae part and	PIWPPPPP
b6 sunny name 	NOOPVOOP
b6 sup name with	PVKPOPPP
b6 sushi name 	XMOORLPO
b6 sushi part 	PONPSPKU
b6 sweet name 	PLLPYPPP
b6 syrup name 	LUOONTOP
b6 taco name with	NIYOQPPP
b6 taco part comma	NMTPOPNT
b6 tacobell name 	MOOPXPNP
b6 tadka name 	PSPPMPPP
b6 tah name 	KNXPPPPP
b6 taiyaki name 	RNVPJPPP
b6 tam name 	VNQPKPPP
b6 tamagoyaki name 	OUNPKTNP
b6 tang name with	PKUPPPPP
b6 tanghulu name 	OM[PIOQP
b6 tangyuan name 	PNWPLMTP
b6 tanqueray name 	KPPOXPOP
b6 tantanmen name 	VPPKPPPP
b6 tao name 	MMOPWPQP
b6 tapsilog part 	PPJPVPPP
b6 taro name and	OLPPVPPP
b6 tart name 	XPKNMPRP
b6 tartare name 	OWOPKPPP
b6 tasty name 	JPPUQPPP
b6 tataki name 	MQOPSTMP
b6 tea name 	QLWRNQMO
b6 tea name and	QVLQLMRP
b6 tea name colon	NMYPOPNO
b6 tea name line	[MLONPPP
b6 tea part comma	NLTPOTOP
b6 teishoku name 	PMXPLPPP
b6 teishoku name with	PKWPOPPP
b6 telur name 	MTMOXPLO
b6 tempura name 	VORPMLPP
b6 tender name 	OTOPNMSP
b6 thali name with	OIYPPPPP
b6 thali part 	OMWRJQOP
b6 thali part comma	PNSPPPPP
b6 thandai part 	PPVPJPPP
b6 thepla name 	PVOPLPPP
b6 thi name 	MLOPXPPP
b6 thigh name 	KRVPLOQP
b6 thigh part 	WPPPIPPP
b6 thigh part comma	OPVMNPPP
b6 thin name 	OSMPRQOP
b6 thin name with	OYIPOPPP
b6 thukpa part and	MTMPPSOP
b6 tiramisu name 	SOROLKUP
b6 tisu name 	SLPPPLSR
b6 tkg name with	OKUPPQPP
b6 tlayuda part 	OLYPMPPP
b6 tng part 	OPVPLPPP
b6 toast name 	XWJNJOQO
b6 toast name and	VVNOHPOO
b6 toast name in	WRIPNQOO
b6 toast name with	OVOOMPOO
b6 toast part and	NMWPOPPP
b6 toast part comma	OLUPOQPP
b6 toasty name 	XPPPMPKP
b6 toasty name with	ULPPOPPP
b6 toasty part comma	TIWPPLPP
b6 toddy part 	PPUPKPPP
b6 tofu name 	PUMPOQPO
b6 tofu name colon	ONMPVPPP
b6 tofu name with	OSKPTPPP
b6 tofu part with	PVKPPPPP
b6 tomato name 	PRKPUPPO
b6 tomato name and	QLMOXPPP
b6 tonic name with	PHXPPPPP
b6 tonic part 	OOIPZPPP
b6 tonic part and	PPSPONOP
b6 tony name 	PNLPVPPP
b6 tortellini name 	QMSPNPQP
b6 tortelloni name with	PTMPPPPP
b6 tortilla name with	OXKPOPPP
b6 tostada name comma	PWLPMPPP
b6 traderjo name 	NMOPVPPP
b6 trifle part 	TPWPFPPP
b6 trout name 	PWLPNPPP
b6 trout name comma	OQLPTPPP
b6 trout name with	OVMPNPPP
b6 truffle name in	MNUPPPPP
b6 tso name 	JPOPWPRO
b6 tsukemen name 	TPKONPTP
b6 tteokbokki name 	UJRPQOPP
b6 tteokguk name with	PKVPOPPP
b6 tuna name 	MRLOWPPO
b6 tuna name comma	QWMPLROP
b6 tuna name on	NUMPSMPP
b6 tuna name with	OMVPNPPP
b6 tuna part 	OPKPWPQO
b6 tuna part comma	OOQPPPTL
b6 twix name 	OOOPMOXP
b6 udon name 	SVOPMOMP
b6 ultra name 	KPNPYPOP
b6 uncrustable name 	ONXPKPPP
b6 usa name 	VNNPMPPP
b6 usal name 	OXLPMSMP
b6 vada name 	NXLPMNTP
b6 vangi name 	NPOPNWNP
b6 varan name 	UMONPPPP
b6 veal name 	PKRPSPQP
b6 vegetable name and	PLNPVPPP
b6 vegetable name comma	LLMP\\ONR
b6 vermicelli name 	PIPPWPPP
b6 vicky name 	OLOPVPPP
b6 vinegar name 	MNNPXOPP
b6 vodka name 	TMLPTPPP
b6 vrat name 	MMOPXPPP
b6 waffle name 	WQPOJOOQ
b6 waffle name with	SVIPMROP
b6 waffle part with	NULPPRPP
b6 wagamama name 	OKNPYPPP
b6 walker part and	PONPUPPP
b6 walnut name comma	VPMPLNSP
b6 wasabi name 	NNOPUPPP
b6 watermelon name 	TOLOROQP
b6 watermelon name with	QUNPPMPP
b6 weetbix name 	QUNPMOQP
b6 wendy name 	POOPXLOP
b6 whippy name with	PKUPPPPP
b6 white name 	WNMOUOMO
b6 white name comma	MUPPLUNP
b6 whole name 	OOLPVPPP
b6 wholemeal name 	OOOPTPPP
b6 wholemeal name comma	LNMP[OPP
b6 wild name 	PJPPVPPP
b6 wine name 	WKKOROTO
b6 wine name and	ROOOKVOO
b6 wine name with	NPVPNOOP
b6 wingstop name 	ROSPJMUP
b6 wonton name in	NNTPPPPP
b6 wrap name 	WNNTKRMO
b6 wrap name comma	VQPPLLQO
b6 wrap name with	XGXPNMOP
b6 wrap part 	OKVOQRLR
b6 wrap part comma	MJ[POPPP
b6 xian part 	PPSNOPPP
b6 yakiniku name 	KNPPVPQP
b6 yakitori name 	POYPIPPP
b6 yakult name 	KQOPVSLP
b6 yanduxian name 	UPOPLPPP
b6 yellow name 	PLOPUPPP
b6 yerba name 	LOVPOPPP
b6 yochi name with	NWKONSPP
b6 yogurt name with	RVHPPPPP
b6 yogurt part 	YQLPNPMO
b6 yogurt part comma	OMUPPOQO
b6 yoplait name 	PTQPKPPP
b6 yorkshire name 	MLOPXPPP
b6 youfoodz name 	NMOPWPPP
b6 yum part 	SOPPNONU
b6 zero part 	SPIOSQSO
b6 zevia part 	YOJORPPP
b6 zongzi name 	PMWPMPPP
b6 zucchini part 	OPOPVOOO
b6 两餸饭 name 	PLZPJPPP
b6 两餸饭 part 	NMVPOPPP
b6 元气森林 part 	OPMPTPRN
b6 农家 name 	OOPPYLNP
b6 凉皮 part 	OPKPWPPP
b6 刈包 name 	PPWPPPKP
b6 卤肉饭 name 	RRNPLMVO
b6 叉烧 name 	KKNP[PPP
b6 叉烧饭 name 	PPUPPNNP
b6 咖哩饭 part 	VPIPQPPP
b6 咖喱鸡肉饭 name 	YPPJPPMP
b6 塩ラーメン name 	VOPPLPPP
b6 大肠面线 name 	LTKRRORP
b6 奶茶 name 	LOQPVOPO
b6 宫保鸡丁 name 	PWMPLRNP
b6 巧乐兹 name 	YPPPNPKP
b6 幕の内弁当 name 	QNNPNPUO
b6 排骨便当 name 	QLVPNOPP
b6 排骨便当 part 	OPNPPPUN
b6 水煎包 name 	XPPPOPJO
b6 海南鸡饭 name 	UPNRNPOP
b6 润饼 name 	KNLTVPQP
b6 火锅 name 	LOQTPPPP
b6 炒青菜 name 	PTOPMRNP
b6 焼きそば name 	KNPXPPPP
b6 牛肉面 name 	PPPUPPLP
b6 牛肉馅饼 name 	MUOPPPPP
b6 甜不辣 name 	YMPPPPLP
b6 生椰拿铁 part 	OOKUMOWO
b6 番茄炒蛋 name 	QNTPMSMP
b6 盐酥鸡 name 	PQOPOKVP
b6 盖浇饭 part 	YPLPPPMO
b6 盖饭 name 	WOMNPPPP
b6 粟米肉粒饭 name 	WNMPNPPP
b6 红糖馒头 name 	MSPPPVJP
b6 绿豆汤 name 	NOVPMPPP
b6 肉桂卷 name 	OQPPPMSR
b6 肉燥面 name with	PSMPPPPP
b6 自助餐 name 	OLVPLVNP
b6 自助餐 part 	PMZPJQPP
b6 艇仔粥 name 	PWPPIPPP
b6 芋圆 name 	MOMPWPPP
b6 芝麻汤圆 name 	YNOPKPPP
b6 花生厚片 name 	PUPPKPPP
b6 荠菜 name 	PINPXPPP
b6 菠萝包 name 	LMOWPORP
b6 萝卜糕加蛋 name 	PPPPNVLP
b6 葱油饼 name 	YMNOPOOO
b6 谭仔米线 name 	NMXPMPPP
b6 谭仔米线 part 	MOZOKPPP
b6 豆浆 name 	NVMOPNRP
b6 豆浆 name line	VKOPPPPP
b6 豌杂面 name 	JOWPPPQP
b6 豚骨拉面 name 	\\ONJNPPP
b6 辣椒炒肉 name 	WPLPNPPP
b6 酒酿 name 	MOPPYPKP
b6 青团 name 	PJVPPPPP
b6 馄饨 name 	MVNPPMTP
b6 鲜奶茶 name 	PONTNPRP
b6 黄焖鸡米饭 name 	TMWPMPKP
b6 비빔밥 name 	TNMTMPPP
b7    #01	NPOPZIQP
b7    #02	MOOPVMSO
b7    #03	IOOP^IRP
b7    #04	JNMOcNLO
b7    #05	HNNO\\TMN
b7    #exact	LOOPTK[L
b7    #unit	POOPYJTM
b7    #w1	QPOPYLLP
b7    #w2	OKNO\\PMO
b7    a	OPPPWLOP
b7 0 0  #exact	SOOOTSIP
b7 0 0  #unit	POSONTMO
b7 0 0  aunit	UOOOOQOO
b7 0 0 with aunit	NOPPOVOO
b7 0 2  #exact	UPPPPJSN
b7 1 1  #0/00	NOOOMRWO
b7 1 1  #02	RPROSQJP
b7 1 1  #exact	OPOPOSSN
b7 1 1  #unit	OOOOOVQN
b7 1 1  #w0	ZONOONNP
b7 1 1  #w2	TNNOMUOO
b7 1 1  aunit	NOOOOUPO
b7 1 1 with #w0	OPPPPPKV
b7 1 3  #02	NPPPTPPP
b7 2   #02	POONOOWO
b7 2   #03	IPOPPPYP
b7 2   #unit	IPOPPN_M
b7 2   #w0	QOOOPOWK
b7 2   #w2	PPOOPKXP
b7 2   a	SPPPOKTP
b7 2 2  #02	PNNNLPZO
b7 2 2  #03	SMMNJRZN
b7 2 2  #04	MOOPNOXP
b7 2 2  #exact	NOOONQ[K
b7 2 2  #unit	PNPONPVP
b7 2 2  #w1	UMONMRTN
b7 2 2  #w2	ROPNKOXN
b7 2 2  #w4	IONOPP\\O
b7 2 2  aunit	RNNNONWO
b7 2 2 and #exact	NPPPPQKV
b7 2 2 and #w0	MOOOONPX
b7 2 2 and aunit	LPPPPPNW
b7 2 2 colon #exact	OPPPPL\\J
b7 2 2 colon #w0	NONOOPQV
b7 2 2 colon a	KPPPOYOP
b7 2 2 comma #exact	MOOOOO]J
b7 2 2 comma #unit	NOOOOQXM
b7 2 2 comma #w0	OOOPRQRO
b7 2 2 comma #w1	YNOONQLO
b7 2 2 comma aunit	KOOOOVUM
b7 2 2 in #exact	NPPPPOYJ
b7 2 2 line #unit	OOPPPNXM
b7 2 2 line #w0	ONOONPXN
b7 2 2 on a	VPPPPKPP
b7 2 2 stop #02	WOOONKSO
b7 2 2 stop #exact	OPPPOMXN
b7 2 2 stop #w1	QPPPTPMP
b7 2 2 with #0/00	NOOOOOMZ
b7 2 2 with #01	OONOOQOU
b7 2 2 with #exact	OPPPPSKT
b7 2 2 with #unit	QOOPOPJX
b7 2 2 with #w0	MNNOOROX
b7 2 2 with #w1	IPOONQ[O
b7 2 2 with a	RNOOLTSO
b7 2 2 with aunit	ROOOPPLT
b7 2 4 with #exact	OPOPPSJU
b7 3 3  #exact	KOOPMR\\L
b7 3 3  #w2	QNMNSRRO
b7 3 3 and #exact	OPPPPOMU
b7 3 3 with #exact	OPPPOPLU
b7 4   #03	VOOOOONP
b7 4   #w3	[ONOONMO
b7 4 4  #02	UPPPMSLP
b7 4 4  #03	WMPNNTMN
b7 4 4  #04	TNUONPNO
b7 4 4  #unit	XOOPOOOM
b7 4 4  #w4	WONNORNO
b7 4 4 line #exact	PPPPPRRN
b7 4 4 on #w3	OOPOMVOO
b7 4 4 with #exact	PPPPPPHX
b8 0 false #01	MOPPPVPP
b8 0 false #02	HMPPPYQQ
b8 0 false #03	FTPPOYOO
b8 0 false #04	IQPPPXPP
b8 0 false #05	CSPPPNP^
b8 0 false #unit	GKPPPaNO
b8 0 false #w2	IPPPPTPT
b8 0 false #w3	HOPPPZPP
b8 0 false #w5	KNPPPYPP
b8 0 false a	>OPPPcPP
b8 0 false aunit	HOPPP[OP
b8 0 false detail	KXOPOPPP
b8 0 false detail()	D_OPOOPP
b8 0 false energy	MKOONMLd
b8 0 false food()	BhMONOOO
b8 0 false food1	LUPPOPPP
b8 0 false food2	J[OPNOPP
b8 0 false food3	OUOPOOPP
b8 0 false seller	LYPPONPP
b8 0 false unknown2	LUPPPPPP
b8 0 false unknown3	FYSPPPPP
b8 0 true #01	KNPPPWPP
b8 0 true a	EPPPP\\PP
b8 0 true detail	HZOPPOPP
b8 0 true energy	IKPOOKOd
b8 0 true food()	DbOOONPP
b8 0 true food1	XIPPPPPP
b8 0 true food3	G\\OPOOPP
b8 0 true measure	VNPPPMPP
b8 0 true unknown3	IXPPPPPP
b8 1 false #0,02	LKPPPZPP
b8 1 false #00	MNPPPVPP
b8 1 false #05	VOOOOOON
b8 1 false #unit	MTPPORNO
b8 1 false #w1	OLOOOYOO
b8 1 false #w2	HROOOZOO
b8 1 false a	FSPPOZOP
b8 1 false asize	MLPPOYOO
b8 1 false aunit	IPOOO[OO
b8 1 false chatter	RSOOOOOO
b8 1 false chatter()	F\`OPPLPP
b8 1 false detail	QWMPNOPP
b8 1 false detail(-	PZLONNOO
b8 1 false energy	TKPPOWPL
b8 1 false food()	WSLONNOO
b8 1 false food(-	J]QQMNOO
b8 1 false food-)	]GPPNOPP
b8 1 false food3	USNPNNPO
b8 1 false measure	MROOOUOO
b8 1 false measure()	JOPPPYOP
b8 1 false measure(-	MXOPOOPP
b8 1 false milk(-	MXPPONPP
b8 1 false seller	M]OOOJOO
b8 1 false seller(-	H\\OPPNPP
b8 1 false unknown2	UNOPOOPP
b8 1 false unknown3	TPOOONPP
b8 1 true #00	YLPPONPO
b8 1 true #02	YNOOONOO
b8 1 true #03	[IOOOPOO
b8 1 true #04	ZMOOONOO
b8 1 true #05	aJPOOJON
b8 1 true #exact	XOPPPJOP
b8 1 true #unit	ULPPPTLO
b8 1 true #w0	XNPPPRNK
b8 1 true #w1	VNOOOOOO
b8 1 true #w2	[RPOOGOO
b8 1 true #w3	YLPPPMPO
b8 1 true #w4	YMPPPLPP
b8 1 true a	XOPPPKPP
b8 1 true aunit	UNPPPNOO
b8 1 true chatter	YNOOONOO
b8 1 true detail	XOMOONPO
b8 1 true detail()	VMOPOOPP
b8 1 true energy	TMPPPLPS
b8 1 true food()	\\OLOONOO
b8 1 true food(-	PSQOONOO
b8 1 true food-)	ZLOONOPO
b8 1 true food1	XNOOOMOO
b8 1 true food2	WQNONNPO
b8 1 true food3	YNNONNPO
b8 1 true measure	XOOPOMOO
b8 1 true measure(-	IXPPPOPP
b8 1 true unknown1	aFOONMOO
b8 1 true unknown2	XNOOONOO
b8 1 true unknown3	XNOOONOO
b8 2 false #01	MNPPPVPP
b8 2 false #02	KTPOOUNO
b8 2 false #03	MRPPPRPP
b8 2 false #04	OTPPPNPP
b8 2 false #exact	QOPPPSOP
b8 2 false #unit	LTPPPROO
b8 2 false #w0	LPPPPVOP
b8 2 false #w1	ONPPPUOP
b8 2 false chatter(-	PSPPPNPP
b8 2 false food()	PYKONOPO
b8 2 false food(-	TVKOONPO
b8 2 false measure	ISOPOXOO
b8 2 false measure()	MNPPOYOO
b8 2 false seller	N[OOOKOO
b8 2 false unknown3	NUPPPOPP
b8 2 true #01	VMPPPNOP
b8 2 true #unit	LQOOPYMO
b8 2 true #w0	RKPPPVPN
b8 2 true #w1	PNPPPVNO
b8 2 true a	UOPPOMOP
b8 2 true chatter	WOOOONOO
b8 2 true chatter()	MVPPPNPP
b8 2 true food()	XRKOONOO
b8 2 true food(-	VSMOOMOO
b8 2 true food-)	YIPPOOPP
b8 2 true food1	UPOPPMPP
b8 2 true food2	XMOOONOO
b8 2 true food3	WKOPPOPP
b8 2 true unknown2	XKPPPNPP
b8 2 true unknown3	UMPPPOPP
b8 3 false #02	LUPPPPPP
b8 3 false #unit	MMPPPWPP
b8 3 false a	LPPPPUPP
b8 3 false aunit	JOPPPWPP
b8 3 false detail(-	MWOPONPP
b8 3 false food()	KXNPPOPP
b8 3 false food(-	@fMPONPP
b8 3 false food1	LVPPPOPP
b8 3 false food2	JWPPPPPP
b8 3 false food3	KVPPPOPP
b8 3 false measure(-	NSPPPOPP
b8 3 false seller	J\\PPOMPO
b8 3 false unknown3	JWPPPOPP
b8 3 true #exact	HOPPP_LO
b8 3 true #unit	MNPPPXOO
b8 3 true #w0	JOPPPXOP
b8 3 true #w1	ONPPPUOP
b8 3 true #w2	KNOOO[OO
b8 3 true detail(-	KYOPOOPP
b8 3 true unknown2	[HPPPOPP
b9 ^ bread	PXMOONPO
b9 ^ cereal	QXMOOMOO
b9 ^ cured	OVNPOOPP
b9 ^ dish	SYLONMOO
b9 ^ drink	TTNONNOO
b9 ^ egg	OYMOONOO
b9 ^ fruit	QVNOOOOO
b9 ^ meat	Q[LONNOO
b9 ^ milk	RTNOONPO
b9 ^ sandwich	P[MONMOO
b9 ^ shake	I^NONNOO
b9 ^ snack	SVNONNOO
b9 ^ soup	PZMOOMOO
b9 ^ spice	^FNPOOPP
b9 ^ sweet	RWMOOOOO
b9 ^ vegetable	RSNOOOPP
b9 affogato cafe	PJXPOPPP
b9 affogato sweet	OLVPPPPP
b9 almond milk	OMOOYONO
b9 americano milk	NUMQPPPP
b9 americano sugar	NTKTOPPP
b9 appam dish	PYMPKPPP
b9 apple spice	MPQPUPPP
b9 apple sweet	PYLPLPPP
b9 arancini dish	VPPPJPPP
b9 avalakki nut	PNSPOPPP
b9 avocado egg	PZKPLPPP
b9 avocado grain	PMOPTPOP
b9 avocado spice	PVMPNPPP
b9 ayam dish	PLMPWPPP
b9 ayam grain	PIXPOPPP
b9 bacon sugar	PVOPLPPP
b9 bacon vegetable	NPNPTPPP
b9 bagel cured	NKWPPPPP
b9 bagel nut	TONPPPPP
b9 bake dish	PPUPKPPP
b9 baleada sauce	ONVONPPP
b9 ball cafe	PXOPJPPP
b9 ball sweet	OPNPTOPP
b9 banana cafe	PVOPKPPP
b9 banana cereal	NNNPVPPP
b9 banana fruit	OVMPNPPP
b9 banana nut	PVLPNPPP
b9 banana sweet	QLMPVPPP
b9 bao dish	PUKPPPPP
b9 bar sugar	SMMOTPPP
b9 bar sweet	NLYPMPPP
b9 barra dish	PVNPKPPP
b9 barra vegetable	PVMPNPPP
b9 bath sauce	PYLPLPPP
b9 bean bread	PRLPSPPP
b9 bean dish	OQNPUPOP
b9 bean grain	PJOPXPPP
b9 bean meat	PUMPOPPP
b9 bean sauce	OWNPMPPP
b9 beef dish	OQJPXOPP
b9 beef grain	OSKPSPPP
b9 beef potato	PNLPVPPP
b9 beef sauce	PINPYPPP
b9 beef vegetable	OLMPYPPP
b9 beet vegetable	PJOPWPPP
b9 beignet sugar	XKNPOPPP
b9 belly grain	NMPRTPPP
b9 bento dish	UJVPKPPP
b9 bento grain	OLXPMPPP
b9 bento meat	PLSPQPPP
b9 bento vegetable	LNVTMPPP
b9 bhurji bread	PWJPPPPP
b9 bhurji egg	PLUPPPPP
b9 bibimbap sauce	PMWPLPPP
b9 bing egg	OTMPPPPP
b9 bing milk	PVKPPPPP
b9 bing vegetable	PKXPNPPP
b9 biryani dish	PNXPJPPP
b9 biryani meat	OLYPMPPP
b9 biryani sauce	M^HPMPPP
b9 blt cured	NLVPPPPP
b9 bokkeum grain	PXKPNPPP
b9 bol grain	OMVPOPPP
b9 bournvita milk	PJVPPPPP
b9 bowl bean	PLYPLPPP
b9 bowl cereal	OKYPNPPP
b9 bowl cheese	PLUPOPPP
b9 bowl dish	QOTPLPPP
b9 bowl egg	PPQPPPPP
b9 bowl fruit	OHYPPPPP
b9 bowl grain	NIUSSPPP
b9 bowl meat	OIUPUPPP
b9 bowl nut	OKXPOPPP
b9 bowl sauce	NJVPSPPP
b9 bowl spice	PMWPLPPP
b9 bowl vegetable	MF^OPPPP
b9 bowl yogurt	PHXPPPPP
b9 bread bread	OVQPKPPP
b9 bread sauce	PWJPPPPP
b9 breast dish	QLLPXPPP
b9 breast grain	PZMOLPPO
b9 breast vegetable	PWOPKPPP
b9 broccoli sauce	PVOPKPPP
b9 browny sweet	PXMPKPPP
b9 buchu vegetable	PVOPKPPP
b9 bun cafe	OTOPNPPP
b9 burger bread	OLWPNPPP
b9 burger fish	POSPNPPP
b9 burger potato	UQMOOPPP
b9 burger sweet	VMOPOPPP
b9 burrata vegetable	PWNPLPPP
b9 burrito bean	OKYPOPPP
b9 burrito dish	OMRPRPPP
b9 burrito fish	PPIPWPPP
b9 burrito grain	OKTPRPPP
b9 burrito meat	PMZPIPPP
b9 burrito sauce	QJXRLPPP
b9 burrito snack	PWKPOPPP
b9 butter bread	NKRPVPPP
b9 butter cafe	OWOPKPPP
b9 butter egg	PXOPJPPP
b9 butter sweet	SMLPTPPP
b9 cabbage sauce	PSOPNPPP
b9 cabbage soup	PUOPLPPP
b9 caesar meat	MKUTOPPP
b9 cake nut	TWLMNPPP
b9 cake spice	WJPPOPPP
b9 cake vegetable	SRONOPPP
b9 candy fruit	ONNPUPPP
b9 cappuccino cafe	TMJOWPPP
b9 cappuccino milk	PNWPLPPP
b9 caramel sweet	OMMPXPPP
b9 carrot sauce	OZMPKPPP
b9 carrot vegetable	MLLO\`NOO
b9 cashew dish	PMPPSPPP
b9 celery nut	PWLPMPPP
b9 cereal milk	OVLPNPPP
b9 chai sauce	PLVPNPPP
b9 chai sweet	QTLOQPPP
b9 chapati dish	OWOPLPPP
b9 chapati vegetable	OZKPMPPP
b9 chawal grain	PIXPOPPP
b9 cheerio milk	PWMPNPPP
b9 cheese bread	RGTOUPPP
b9 cheese cured	OXHPQPPP
b9 cheese dish	SJMRUPPP
b9 cheese fruit	OSMPPPPP
b9 cheese meat	OOKPWPPP
b9 cheese sauce	OJNPZPPP
b9 cheese vegetable	PONPSPPP
b9 cheeseburger potato	OWMQMPOP
b9 chef dish	PLNPWPPP
b9 chicken cured	PJOPWPPP
b9 chicken dish	RUKOQOOO
b9 chicken fruit	PPUPJPPP
b9 chicken grain	NTKPSPPP
b9 chicken meat	UIQOTPPP
b9 chicken vegetable	OPOPSOPP
b9 chickpea dish	OJOPXPPP
b9 chikuzenni grain	PTOPMPOR
b9 chilaquile egg	PVJPPPPP
b9 chili bean	PNUPNPPP
b9 chili bread	PWMPMPPP
b9 chinese dish	PLSPRPPP
b9 chip dish	PSPPNPPP
b9 chip fruit	OWLPNPPP
b9 chip nut	PJLPZPPP
b9 chip sauce	OURPLPPP
b9 chip sweet	PNLPWPPP
b9 chirashi dish	SNTPKPPP
b9 chirashi fish	POXPJPPP
b9 chocolate milk	QJRPUPPP
b9 chocolate nut	OLJP\\PPP
b9 chocolate sauce	JRNVPPPP
b9 chocolate sweet	NITSTOOO
b9 chop dish	OPNPTPPP
b9 chop potato	OVNONPPP
b9 chop vegetable	PRNPPPPP
b9 chutney cafe	OVOPLPPP
b9 cob egg	PWNPKPPP
b9 cocoa sweet	PWHPQPPP
b9 coconut dish	PNOPSPPP
b9 cod potato	PVNPMPPP
b9 coffee cafe	OLVOSOOO
b9 coffee sauce	OXLQMPPP
b9 combo potato	OLTPSPOP
b9 congee bread	PUKPPPPP
b9 cooked grain	ONPPUPPP
b9 cooky milk	OWNPMPPP
b9 corn fat	OUMPOPPP
b9 corn soup	OJMPYPPP
b9 cornflake milk	OYJPNPPP
b9 corona fruit	OXLPMPPP
b9 couscous vegetable	OYLPMPPP
b9 cracker cafe	NYLPMPPP
b9 cracker cheese	OXJPOPPP
b9 cracker sauce	URNPKPPP
b9 cream cafe	PKPPVPPP
b9 cream cheese	PKOPVPPP
b9 cream fruit	LYOPMPPP
b9 crepe sauce	POUPNPPP
b9 crisp sweet	PWOPJPPP
b9 croissant cafe	M]MOKPPP
b9 croissant sugar	OWLPMPPP
b9 crumble sweet	NYKRMPPP
b9 crumpet fat	NWMPOPPP
b9 crumpet sugar	NWMPNPPP
b9 cup cafe	PMVPMPPP
b9 curd dish	PMNPUPPP
b9 curry bread	O\\GPOPPP
b9 curry egg	PIVPPPPP
b9 curry grain	QUKPPPPP
b9 curry nut	PKXPNPPP
b9 curry vegetable	OUOSJPPP
b9 dakbal dish	PWPPJPPP
b9 dakgalbi cheese	PUNPMPPP
b9 dal bean	PKVPPPPP
b9 dal bread	QXJPMPPP
b9 dal grain	M\\IQNPPP
b9 date nut	NWIPRPPP
b9 daz cafe	PMPPTPPP
b9 deal sandwich	PPXPIPPP
b9 deopbap dish	WKSPLPPP
b9 dinner sauce	PPSPNPPP
b9 dinosaur cafe	PJWPPPPP
b9 dog bread	PPMPSPPP
b9 domino drink	PUPPKPPP
b9 don grain	OJWPQPPP
b9 dosa dish	N^JPJPPP
b9 dosa sauce	NQSPOPPP
b9 duck bread	PLOPUPPP
b9 dumpling sauce	PXJPOPPP
b9 dumpling vegetable	SVJPNPPP
b9 edamame spice	PTMPPPPP
b9 egg bean	OYNPJPPP
b9 egg bread	LUJPWPPP
b9 egg cafe	OWNPMPOP
b9 egg fish	OOLPXPPP
b9 egg fruit	RVJOOPPP
b9 egg meat	QWNOLOPP
b9 egg vegetable	OQKPUPPP
b9 eggplant dish	ULOPPPPP
b9 eggplant grain	PTJPSPPP
b9 empanada vegetable	OHYPPPPP
b9 fajita vegetable	PNUPMPPP
b9 familymart cafe	PPVPKPPP
b9 fan grain	OKZOMPPP
b9 fan meat	PPLPUPPP
b9 fish dish	OJNPZPPP
b9 fish snack	PLUPPPPP
b9 fishcake vegetable	PYHPOPPP
b9 flake milk	SSNONPPP
b9 frappuccino milk	PMUPOPPP
b9 fried dish	PNOPSPPP
b9 fruit sauce	PLPNWPPP
b9 fry drink	O[LPJPPP
b9 fry sauce	OYOPJPPP
b9 gado sauce	VNOPMPPP
b9 gammon fruit	PUMPOPPP
b9 gao meat	POWPLPOP
b9 garlic grain	PMPPSPPP
b9 gelato nut	PKXPNPPP
b9 gepuk grain	PUMPOPPP
b9 gin alcohol	OJLP\\PPP
b9 gnocchi sauce	PVMPNPPP
b9 gnocchi vegetable	PULPPPPP
b9 gohan soup	PVNPLPPP
b9 goreng cafe	PXMPLPPP
b9 goreng vegetable	NKRXMPPP
b9 gozleme fruit	NVMPPPPP
b9 granola fruit	NXMPMPPP
b9 granola milk	OZJONPPP
b9 grape cafe	PIOPXPPP
b9 green sauce	PKOPVPPP
b9 grey milk	PVKPOPPP
b9 grill cured	PLUPPPPP
b9 grill meat	PNWPKPPP
b9 grit drink	ONNPUPPP
b9 guacamole dish	PWOPJPPP
b9 guksu egg	PWKPNPPP
b9 gumbo grain	PWJMRPPP
b9 gyro potato	MNRTPPPP
b9 gyudon egg	PTLPPPPP
b9 gyudon meat	PNXPJPPP
b9 haidilao meat	PPUPKPPP
b9 haidilao vegetable	PPTPLPPP
b9 halloumi grain	PYKPLPPP
b9 ham dish	PNOPSPPP
b9 ham soup	PLNPVPPP
b9 hash sauce	PXJPNPPP
b9 hash vegetable	PMWPLPPP
b9 hiyayakko bean	PTOPMPPP
b9 hobnob cafe	OULPPPPP
b9 hole sauce	PVMPMPPP
b9 honey fat	ONOPTPPP
b9 honey nut	PYOPHPPP
b9 horlick milk	NJYPOPPP
b9 horoyoi fruit	PKXPMPPP
b9 hummus sandwich	PMOPVPPP
b9 hummus vegetable	NYLPMPPP
b9 icecream fruit	PTIPTPPP
b9 iced cafe	OJOOZOOP
b9 idli dish	OPRPPPPP
b9 idli grain	PMNPVPPP
b9 idli potato	OTNPPPPP
b9 jagariko snack	PPVPJPPP
b9 jajangmyeon vegetable	MXLPPPPP
b9 jam bread	OOMPVPPP
b9 jelly bread	PJSPTPPP
b9 jelly fruit	OLXPMPPP
b9 jelly nut	OMXONOOO
b9 jelly sweet	OXNPLPPP
b9 ji grain	OVLPOPPP
b9 jjigae grain	OWKPNSOP
b9 jjigae soup	ONYPJPPP
b9 jjim grain	PXKPNPPP
b9 juice drink	LLVPSPPP
b9 juice fruit	OH\\PMPPP
b9 juice spice	OKZPMPPP
b9 juice vegetable	PG]PMPPP
b9 k milk	PTMPPPPP
b9 kachang sugar	PPVPJPPP
b9 kalguksu dish	PRQPMPPP
b9 katsu vegetable	PQLPSPPP
b9 kebab sauce	PNVPKPPP
b9 kefir cereal	PSMPPPPP
b9 khichdi dish	PRUPJPPP
b9 kipper bread	PYLPKPPP
b9 kombucha spice	PNTPNPPP
b9 korma grain	PULPOPPP
b9 kueh nut	OOYPIPPP
b9 lacroix sweet	POUPLPPP
b9 laksa dish	SKVPMPPP
b9 laksa grain	PKUPPPPP
b9 laksa soup	OOLRTPPP
b9 lamb potato	PXLPLPPP
b9 lassi yogurt	PHWPQPPP
b9 latte cafe	RMVONPOP
b9 latte fruit	PXJPOPPP
b9 latte milk	OJVPSPPP
b9 latte sauce	OKXQMPPP
b9 latte sugar	NYERRPPP
b9 latte sweet	RYJPKPPP
b9 latte vegetable	VMNPPPPP
b9 lemak fish	MNNWQPPP
b9 lemon drink	PJOPYPPP
b9 lemon spice	PINPYPPP
b9 lentil cheese	PXLPMPPP
b9 lentil dish	PKNPXPPP
b9 lentil soup	OMOPVPPP
b9 lettuce sauce	PZKPLPPP
b9 lime drink	OJNPZPPP
b9 lorraine vegetable	PVLPOPPP
b9 lunch dish	PONPTPPP
b9 mac dish	PIPPYPPP
b9 mac potato	TPPMOPPP
b9 macaron sweet	PPUPLPPP
b9 mackerel bread	OZNPHPPP
b9 maggi egg	OUMPPPPP
b9 maggi vegetable	PVLPOPPP
b9 malantou bean	PMLPWPPP
b9 malatang grain	OLXQMPPP
b9 malatang vegetable	PKWPNPPP
b9 mango fruit	SSKPOPPP
b9 mango sauce	PMPPSPPP
b9 mango yogurt	PKOPVPPP
b9 marinara grain	MKXOPPPP
b9 martini cafe	POVPKPPP
b9 masala bread	PWJPOPPP
b9 mash potato	PLTPPPPP
b9 mash vegetable	PXNPKPPP
b9 matcha milk	PNUPOPPP
b9 mayonnaise bread	OKOPYPPP
b9 mayonnaise dish	PINPYPPP
b9 mayonnaise vegetable	OUNPNPPP
b9 mcmuffin potato	RSNNOPPP
b9 meal dish	UMRPLPPP
b9 meal drink	PMTPPPPP
b9 meal grain	NOVPMPPP
b9 meatball dish	PKTPQPPP
b9 meatball grain	OVIPSPPP
b9 meatball sauce	OJLP[PPP
b9 mee egg	PMUPOPPP
b9 mee sauce	MQLTSPPP
b9 melon dish	PLMPWPPP
b9 melt vegetable	PUKPPPPP
b9 mi bread	PMWPMPPP
b9 mian egg	PJWPOPPP
b9 mian soup	MOZSHPPP
b9 milk nut	PXMPKPPP
b9 milk sauce	OKLPZPPP
b9 milk sugar	NXPSHPPP
b9 milk sweet	TOINVPPP
b9 milkshake sauce	PIWPPPPP
b9 millet dish	PJMPZPPP
b9 mince bread	PVMPMPPP
b9 mince dish	PXNPJPPP
b9 mince grain	PVNPNPPP
b9 minestrone bean	NNVOOPPP
b9 minestrone bread	OVNPOPPP
b9 mint fruit	PUOPLPPP
b9 mocha cafe	OLMPYPPP
b9 mojito drink	PNVPMPPP
b9 momo sauce	OWLPOPPP
b9 momo vegetable	PUKPPPPP
b9 mornay grain	PWLPNPPP
b9 muesli milk	PXKPNPPP
b9 muesli yogurt	OYLPMPPP
b9 muffin cheese	PLUPPPPP
b9 muffin fat	OXMPLPPP
b9 muffin vegetable	NMVPOPPP
b9 mulhoe dish	PKUPPPPP
b9 mushroom vegetable	PTKPRPPP
b9 naengmyeon egg	PKVPOPPP
b9 nando vegetable	PMPPTPPP
b9 nasi dish	OQNPSPPP
b9 neck meat	UONPOPPP
b9 nicoise vegetable	PKVPPPPP
b9 noodle bean	PLVPOPPP
b9 noodle egg	OVNPMPPP
b9 noodle grain	NNWOOPPP
b9 nugget sauce	PWKPOPPP
b9 nut milk	TRNONPPP
b9 nut nut	PJOPXPPP
b9 nut sweet	OKPPVPPP
b9 o dish	PMUPNPPP
b9 oat powder	PTNPNPPP
b9 oatcake cheese	OXMPNPPP
b9 oatmeal bean	PXHPPPPP
b9 oatmeal dish	RRMPOPPP
b9 oatmeal fruit	PZHOOPPP
b9 oatmeal milk	OHZPPPPP
b9 oatmeal nut	PXJPNPPP
b9 oatmeal sugar	NUOPNPPP
b9 oatmeal sweet	YMLPOPPP
b9 oatmeal vegetable	RSKPPPPP
b9 oden grain	POUPLPPP
b9 okonomiyaki sauce	PMWPLPPP
b9 okonomiyaki vegetable	OLWPOPPP
b9 omelette bread	O]IPKPPP
b9 omelette cheese	OWIPRPPP
b9 omelette cured	STLONPPP
b9 omelette egg	NNSPRPPP
b9 omelette fat	ONNPVPPP
b9 omelette vegetable	RONPRPPP
b9 onigiri dish	PLVPNPPP
b9 onigiri meat	PVLPNPPP
b9 onigiri vegetable	OLVPOPPP
b9 onion bread	PMOPUPPP
b9 onion egg	PMOPTPPP
b9 onion grain	PTOPMPPP
b9 onion sauce	PKMPXPPP
b9 orange cafe	SKOOSPPP
b9 oyakodon dish	PNTPNPPP
b9 pad dish	ONNPVPPP
b9 padang grain	NOTPOPPP
b9 padang potato	PIXPOPPP
b9 paella grain	PLUPPPPP
b9 pancake cereal	PLUPPPPP
b9 pancake fruit	OWMPOPPP
b9 pancake sugar	M]GPOPPP
b9 paneer bread	P[FPOPPP
b9 paneer vegetable	POUPMPPP
b9 pao grain	PUMOOPPP
b9 papajohn cheese	PPVPJPPP
b9 papaya fruit	PWLPMPPP
b9 paratha yogurt	SUNPLPPP
b9 parfait cereal	OMWPMPPP
b9 parfait yogurt	ONVPNPPP
b9 parmesan grain	PTLPPPPP
b9 pasta bread	OVNPMPPP
b9 pasta fruit	VNOONPPP
b9 pasta grain	OLXPMPPP
b9 pasta meat	PULPPPPP
b9 patty bread	OZIPNPPP
b9 patty vegetable	PTNPOPPP
b9 pav bread	OIYPOPPP
b9 pav dish	PD\\PPPPP
b9 pav sauce	PJWPPPPP
b9 pea vegetable	OVLPPPPP
b9 peach drink	OJUPRPPP
b9 peanut dish	UOOPNPPP
b9 penne sauce	PWMPLPPP
b9 penyet grain	MTMTNPPP
b9 pepper bread	PMUPNPPP
b9 pepper dish	NMLP[OPP
b9 pepper grain	OLVPOPPP
b9 pepper soup	PLNPVPPP
b9 phulka dish	PVLPNPPP
b9 pickle bread	PONPSPPP
b9 pie bread	OONPTPPP
b9 pie potato	NMVPOPPP
b9 pie sauce	PYKPLPPP
b9 pie vegetable	O]HPMPPP
b9 pikelet sugar	PZHPOPPP
b9 pilau dish	PMOPTPPP
b9 pizza bread	OLTPRPPP
b9 plate dish	PJWPPPPP
b9 plate grain	OLVPOPPP
b9 platter bread	PLTPPPPP
b9 ploughman vegetable	PIWPPPPP
b9 pok dish	POTPMPPP
b9 poke grain	OJURQPPP
b9 poke vegetable	PMPPSPPP
b9 pop milk	PUMPOPPP
b9 pork dish	OGKOcOOO
b9 pork grain	OSLPQPPP
b9 pork meat	OHOPZPPP
b9 pork soup	ONNPVPPP
b9 pot grain	OOYPIPPP
b9 pot vegetable	PNYPJPPP
b9 potato bean	OSMPSPPP
b9 potato fish	PTLPPPPP
b9 potato grain	OXNPLPPP
b9 potato sandwich	PMPPTPPP
b9 potato sauce	QHNRXPPP
b9 potato soup	PKOPWPPP
b9 pretzel bread	OOOPTPPP
b9 pretzel sweet	OMQPSPPP
b9 proffee shake	OKWOQPPP
b9 pudding fruit	OZJPNPPP
b9 pudding milk	OGXOVOOO
b9 pudding nut	PG[POPPP
b9 pudding sauce	PVKPPPPP
b9 pumpkin bean	PYNPJPPP
b9 pumpkin cheese	PNNPTPPP
b9 pumpkin grain	PKPPUPPP
b9 pupusa bean	PMQPRPPP
b9 puri sweet	OTOPNPPP
b9 qingtuan bean	PMUPOPPP
b9 quesadilla bread	PIWPQPPP
b9 quesadilla sauce	PZGPOPPP
b9 quich vegetable	OZJPNPPP
b9 quinoa bean	PYLPKPPP
b9 ramen spice	MOXPMPPP
b9 ramyeon egg	PVKPPPPP
b9 ratatouille vegetable	PQVPIPPP
b9 ravioli cheese	PRTPKPPP
b9 raw vegetable	POLPVPPP
b9 reuben cheese	PPTPLPPP
b9 rhubarb yogurt	PVOPJPPP
b9 rib vegetable	PXLPMPPP
b9 rice bean	OQNPTPPP
b9 rice fat	OQHPXPPP
b9 rice fish	OVPOMPPP
b9 rice grain	PHVOTORO
b9 rice snack	OTQPMPPP
b9 rice soup	LWOPPPPP
b9 rice sweet	VNMOQPOO
b9 ricotta fruit	PVLPNPPP
b9 risotto grain	PMJPZPPP
b9 roasted grain	PVKPOPPP
b9 roasted nut	PMOPUPPP
b9 roll bread	LGVOXPPP
b9 roll cafe	PUNPNPPP
b9 roll cheese	PLVPOPPP
b9 roll fat	MSORNPPP
b9 roll grain	OKZPMPPP
b9 rooibo cafe	PMOPUPPP
b9 roti bread	OGRPYPPP
b9 roti dish	OURPJPPP
b9 roti vegetable	NYNPKPPP
b9 sabich vegetable	PLTPPPPP
b9 sabzi dish	OVOPLPPP
b9 salad bean	OI^OLPPP
b9 salad bread	MUITRPPP
b9 salad cafe	PVMPNPPP
b9 salad cheese	OH[QOPPP
b9 salad egg	PLSPRPPP
b9 salad fat	PIXPPPPP
b9 salad fish	OGYRPPPP
b9 salad fruit	OOYOKPPP
b9 salad grain	QRQRLPPP
b9 salad nut	NMWOOPPP
b9 salad sandwich	OPKPVPPP
b9 salad sauce	RGUOUPPP
b9 salad sweet	PKJO\\PPP
b9 salad vegetable	PJTPTOOO
b9 salat grain	PMTPPPPP
b9 salmon grain	OZKPNOPP
b9 sandwich bread	NJXOROOO
b9 sandwich cafe	PYJPMPPP
b9 sandwich cheese	OFWPTPPP
b9 sandwich cured	NE^OPPPP
b9 sandwich dish	UMTOMPOO
b9 sandwich drink	RRPPMPPP
b9 sandwich egg	PJYPNPPP
b9 sandwich fat	PKVPOPPP
b9 sandwich fruit	NSUPKPPP
b9 sandwich sauce	PKYPMPPP
b9 sandwich snack	S\\GOMOOO
b9 sandwich sugar	OMSPQPPP
b9 sangria sandwich	XMMPNPPP
b9 sauce cafe	PUOPMPPP
b9 sauce cheese	OWMQLPPP
b9 sauce drink	OVOPKPPP
b9 sauce meat	PJPPWPPP
b9 sauce sweet	OYLPNPPP
b9 sausage bean	OZMPJPPP
b9 sausage bread	NQKRTPPP
b9 sausage dish	OMMPYPPP
b9 sausage potato	OVJPRPPP
b9 sausage sandwich	LMMO\\OOO
b9 sauteed vegetable	PJPPVPPP
b9 scallop spice	PJXPMPPP
b9 scampi dish	PMPPTPPP
b9 scampi fat	PNWPKPPP
b9 schnitzel potato	PUOPMPPP
b9 scone sugar	QXJPMPPP
b9 serve sweet	PNMPVPPP
b9 set bread	OMUPOPPP
b9 set cafe	OKVPPPPP
b9 set egg	PKUPPPPP
b9 set grain	PJWPPPPP
b9 shabu meat	PLVPNPPP
b9 shabu vegetable	PLVPNPPP
b9 shake drink	OJZPMPPP
b9 shake milk	PGYPPPPP
b9 shake powder	PIYPOPPP
b9 shake shake	PKQPUPPP
b9 shake sweet	PNUPMPPP
b9 shakshuka bread	OWLPOPPP
b9 shaobing sandwich	OYLPLPPP
b9 shell cheese	PORPPPPP
b9 shogayaki grain	PLVPNPPP
b9 shokupan fat	PTPPLPPP
b9 shrimp dish	PMMPVPPP
b9 shrimp nut	PHTPTPPP
b9 silverside sauce	PVOPKPPP
b9 sizzle sandwich	PNTPOPPP
b9 skewer sauce	QSNOPPPP
b9 slice nut	PYGPPPPP
b9 slice sweet	NMVPPPPP
b9 slider meat	OMZPKPPP
b9 smoothy drink	UJQPQPPP
b9 smoothy fruit	QG\\PMPPP
b9 smoothy milk	OJWPPPPP
b9 smoothy nut	PHYPPPPP
b9 smoothy powder	OHSPVPPP
b9 smoothy sugar	OKUQPPPP
b9 smoothy vegetable	TIVPNPPP
b9 smoothy yogurt	PHYPPPPP
b9 smore sweet	PL\\PIPPP
b9 sorbet fruit	PMVPMPPP
b9 sotteok dish	XOOPLPOP
b9 soup bread	LbGOLPPP
b9 soup fruit	QIVPPPPP
b9 soup meat	PKSPRPPP
b9 soup sandwich	PYMPKPPP
b9 soup snack	NZKONPPP
b9 soup soup	KSVQMOOO
b9 soup sweet	WOLPMPPP
b9 soup vegetable	LNYPNPPP
b9 spider sweet	PLUPPPPP
b9 spinach bread	PNNPUPPP
b9 spinach sweet	OXNPKPPP
b9 spinach vegetable	PIMPYPPP
b9 spread cheese	PKOPWPPP
b9 spritzer alcohol	PNVPLPPP
b9 sprout dish	PKNPXPPP
b9 square dish	UPNOOPPP
b9 squash vegetable	PMOPUPPP
b9 squeak egg	PTLPPPPP
b9 squid sauce	PXIPOPPP
b9 steak grain	PVLPNPPP
b9 steak meat	PLMPWPPP
b9 steak vegetable	OYKPNPPP
b9 stew dish	KVMTOPPP
b9 stew grain	OWKPPPPP
b9 stew sauce	UNMPQPPP
b9 stick snack	PWNPKPPP
b9 stirfry grain	NXKPOPPP
b9 stirfry nut	PMTPPPPP
b9 stirfry vegetable	PISPTPPP
b9 stroopwafel cafe	LUOPPPPP
b9 sugar cafe	OMKPXPPP
b9 sukiyaki egg	PVKPOPPP
b9 sundae sweet	SKUMOPPP
b9 supper dish	PKVPOPPP
b9 sushi dish	REVPSPPP
b9 sushi vegetable	PRKPSPPP
b9 sweet yogurt	PMPPTPPP
b9 syrup sugar	PIPOYPPP
b9 taco bread	PKVPPPPP
b9 taco fish	OLWPNPPP
b9 taco meat	PNIPZPPP
b9 taco vegetable	OMZPJPPP
b9 tagine grain	PVKPPPPP
b9 tam vegetable	ONUPNPPP
b9 tamagoyaki egg	PKUPPPPP
b9 tamale meat	NLWPOPPP
b9 tantanmen soup	UPNLRPPP
b9 tea cafe	ONQQSPPP
b9 tea fruit	OKYPMPPP
b9 tea grain	WNLPPPPP
b9 tea milk	NWMQOPPP
b9 teacake sweet	OOVPLPPP
b9 teishoku soup	PKVPOPPP
b9 thali bread	PGYPPPPP
b9 thali dish	ORQPNPPP
b9 thali snack	PJVPPPPP
b9 thin egg	PUNPMPPP
b9 tikka spice	OJWPPPPP
b9 tkg sauce	PKUPPPPP
b9 toast bread	PD\\PPPPP
b9 toast cured	SPLMUPPP
b9 toast fruit	RVIOOPPP
b9 toast sugar	M[LPNPPP
b9 toasty cheese	TJSPOPPP
b9 toasty cured	PJXPOPPP
b9 toddy drink	PPUPKPPP
b9 toffee sweet	PLUPPPPP
b9 tofu bean	PFVPUPPP
b9 tofu grain	O^FPMPPP
b9 tomato cheese	POJPWPPP
b9 tomato dish	QKNOXPOP
b9 tomato grain	PKOPVPPP
b9 tomato soup	PLMPWPPP
b9 tomato spice	PSOPOPPP
b9 tonic drink	POKPWPPP
b9 trifle sweet	PPWPIPPP
b9 tteokbokki sauce	OJUPRPPP
b9 tteokbokki snack	PKSPRPPP
b9 tuan bread	NOVPNPPP
b9 tuna sauce	OXJPOPPP
b9 tuna snack	PWNPKPPP
b9 turkey fruit	PLNPVPPP
b9 udon grain	PMUPOPPP
b9 undhiyu bread	PUKPPPPP
b9 up sauce	PLUPOPPP
b9 vada sweet	OVMPOPPP
b9 vegetable grain	ONOPUPPP
b9 vegetable sauce	OFMN\`PPP
b9 waffle fruit	OWLPOPPP
b9 waffle nut	PVMPNPPP
b9 waffle sauce	OUNPNPPP
b9 walnut sugar	PUNPMPPP
b9 wasabi vegetable	PKPPUPPP
b9 water fruit	PUMPNPPP
b9 water snack	PMPPSPPP
b9 water sweet	PXOPIPPP
b9 weetabix yogurt	PJVPPPPP
b9 weetbix milk	PVLPOPPP
b9 whey milk	PVFPUPPP
b9 white vegetable	PPLPTPPP
b9 wholemeal bread	PMPPTPPP
b9 wine cheese	OVLPNPPP
b9 wingstop spice	PNVPMPPP
b9 wonton soup	NNTPPPPP
b9 wrap bread	PHWPRPPP
b9 wrap cheese	NNXONPOO
b9 wrap cured	MOMVSPPP
b9 wrap fruit	RWKPMPPP
b9 wrap meat	RKUOOPPP
b9 wrap sauce	OIXROPPP
b9 wrap vegetable	OIYPOPPP
b9 yakitori bean	PVOPLPPP
b9 yakitori meat	OPXPIPPP
b9 yogurt cereal	K\\KSKPPP
b9 yogurt milk	PJYPNPPP
b9 yogurt nut	PYKPMPPP
b9 yogurt sugar	OWLPNPPP
b9 yogurt sweet	L[MPMPPP
b9 yopro fruit	PWLPMPPP
b9 yuanyang cafe	PKWPNPPP
b9 zhajiangmian sauce	PPMPSPPP
b9 zi dish	PISPUPPP
b9 zi grain	NTLPRPQP
b9 两餸饭 dish	POTPNPPP
b9 回锅肉 grain	MWOPNPPP
b9 排骨便当 grain	PLUPOPPP
b9 牛肉面 soup	NPNVOPPP
b9 番茄炒蛋 meat	PUOPMPPP
b9 自助餐 grain	PLVPMPPP
b9 酸菜鱼 grain	PTOPMPPP
b9 포케 grain	PKVPPPPP`;
