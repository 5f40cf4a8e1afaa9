// Written by core/scripts/meals/train.js.
export const VOTES = `A#0,0005	YNOOMOOO
A#0.002	YNNONOOO
A#0.003	ZMOONNOO
A#0.004	WNPPMOOP
A#0.03	XMOPOOOP
A#0.04	XMOPONOP
A#0/001/2	NMOPOVRO
A#0/001/4	MNOOQSSO
A#0/002	UPPPNNPP
A#000	RNOPQROO
A#01	SMNNOTRO
A#01size	MMOONVUO
A#02	SNNNOSRO
A#02size	NNOOMTUO
A#03	TNNNPSQO
A#03size	PMOPNVRO
A#04	UMONPRPN
A#exactg	OMNNNTUQ
A#exactkg	WPPPOLOO
A#exactlb	UOPPOONO
A#exactmg	WPPPPJOP
A#exactml	MNNONVSP
A#exactoz	MNOONUUN
A#unitbasket	UPPPPNLR
A#unitbox	OOPPPPTN
A#unitfinger	NTRPRKOP
A#unitglass	POOPOSPO
A#unithandful	OPPPPMWN
A#unitladle	PPPPPMVN
A#unitplate	MOOPPNRU
A#unitpot	TTPPPJNR
A#unitpump	PSTPPMMP
A#unitscoop	OPOPPVPM
A#unitshot	ORWPPOJO
A#unitsquare	OOPPPQTM
A#unittablespoon	NNOOOUSN
A#unitteaspoon	NNOPOSTO
A#w0a	OMQONSSO
A#w0half	QONNPSSN
A#w0quarter	TOOPOORN
A#w0shared	KNNOOUH]
A#w0split	LORPNQJZ
A#w0three	QROPPLTN
A#w0two	MNOPPQTP
A#w1	TMNNOUQO
A#w1size	MNNONXSO
A#w2a	ONOOOWPO
A#w2size	MNOOOUTO
A#w3	PNNNPURO
A#x1	OMOPMSVP
A#x2	MNOONOWR
A#x3	OOOPMPVP
A1%	NRKPUPPP
A196	PLMSSPPP
A3%	UOPPLPPP
A30%	RMUPLPPP
A4.5%	UPMPNPPP
A5	VKOPPPPP
Aa	TMNNOVPN
Aaam	SJOPTPPP
Aabalone	PIQPVPPP
Aabout	WNOPNPPP
Aabsolute	SPPPMPPP
Aacross	UPPPLPPP
Aactual	WKPPPPPP
Aaexactoz	MNOOOXOO
Aafter	TTNPKPPP
Aafternoon	ZGOPQPPP
Aagain	UPOPLPPP
Aaged	KUNPTPPP
Aahi	PNSPPPPP
Aaioli	PVKPOPPP
Aair	JYQPNPPP
Aaka	YONPKPPP
Aamerican	SIUPOPPP
Aamericano	LWOPNPPP
Aamul	IYOPOPPP
Aamy	VLPPOPPP
Aangel	MSPPPPPP
Aanimal	KTRPPPPP
Aanko	ONVPNPPP
Aanna	VPNPMPPP
Aany	OPNNVPPP
Aapp	SNPPPPPP
Aappa	TNNPPPPP
Aapplesauce	OWKPOPPP
Aarabica	LTOPRPPP
Aarborio	PKUPPPPP
Aaround	VOOPLPPP
Aartichoke	LRSPOPPP
Aas	VOOPMPPP
Aasian	MSOPQPPP
Aasize	RLONNWRO
Aasparagus	NYNPLPPP
Aat	YNROIPOO
Aate	[MNPLPPP
Aatop	TPPPMPPP
Aatta	PLVPPPPP
Aaunitbit	XPPPPMMP
Aaunitcup	NOOOOTRQ
Aaunitfootlong	NWPPPKPP
Aaunitglass	QOPPPRPO
Aaunithandful	MOPPOQUO
Aaunitpinch	TPPPPLPP
Aaunitshot	MPPPPQTP
Aaunitside	XPPPPJOO
Aaunitspoonful	OPPPPSOP
Aaunitstick	WPPPPLOO
Aaunittablespoon	NOPPPTOP
Aaunitteaspoon	MPOPPVOP
Aaussy	UPMPNPPP
Aayam	NVLPPPPP
Aayran	PWLPMPPP
Ab	XJOPPPPP
Ababybel	OTOPNPPP
Aback	VMQONOOO
Abag	PNOPLUSO
Abagel	PPLOUPPP
Abagged	LVPPOPPP
Abak	NNNPVPPP
Abake	OOOOUPPP
Abakery	UNKPQPPP
Abakewell	PPUPKPPP
Abaklava	LVNPPPPP
Abaladi	LTPPPPPP
Aball	QOOPTQMP
Abamboo	ORRPMPPP
Abangkit	MOOPTPPP
Abar	SSOPVKKP
Abara	OLWPNPPP
Abarista	IPXPPPPP
Abase	UPLPPPPP
Abased	MOOPUPPP
Abasically	UONPMPPP
Abatch	TNOPOPPP
Abath	UONPOPPP
Abatter	WNMPOPPP
Abattered	NOTPRPPP
Abeansprout	ORTPLPPP
Abed	XOOPONMO
Abeef	NMTPTOOO
Abeen	IOUPSPPP
Abefore	XOOPKPPP
Abegedil	PUNPNPPP
Abenedict	VKOPPPPP
Abernaise	NVNRMPPP
Abesan	UHSPPPPP
Abetween	YPOPIPPP
Abeverage	MPOPTPPP
Abfast	VLPPNPPP
Abhaat	PTRPKPPP
Abhutta	KUPPPPPP
Abibim	OPNPTPPP
Abig	TNOOPKUP
Abiscotti	MUOPOPPP
Abison	MSPPPPPP
Abit	VNNRPPLO
Abitter	RIUPQPPP
Ablack	LSUPOOOO
Ablackcurrant	PKPPUPPP
Ablanket	QKMPYPPP
Ablood	PKSOSPPP
Abluberry	NWLPOPPP
Ablue	NPSRNPPP
Ablueberry	PRSPKPPP
Aboat	WMNPMPPP
Abob	KRPPRPPP
Abodega	KUPPPPPP
Aboil	MPPPTPPP
Aboiled	OTROMOOP
Abolognese	PMNPTPPP
Abone	CTTSRPPP
Aboondi	OULPPPPP
Aboost	KVOPQPPP
Abottled	NRKPUPPP
Abowl	OMMOTRRQ
Abox	RPOPTPLO
Abp	SMPPPPPP
Abrain	ULPPPPPP
Abrand	JSPPSPPP
Abreadstick	NWNPMPPP
Abreakfast	NONPWOPP
Abreast	MMUPRPPP
Abrew	PLOPUPPP
Abrewed	VNMPOPPP
Abrickfield	UOPPLPPP
Abright	VMOPOPPP
Abrioch	NMRPSPPP
Abrisket	ONXPKPPP
Abroccolini	PUNPNPPP
Abroken	KRUPNPPP
Abroth	OLPRSPPP
Abrunch	VMPPNPPP
Abuckwheat	NOUPOPPP
Abuffalo	KQUPOPPP
Abuilt	UOOPMPPP
Abulgogi	NTRPLPPP
Abun	OKSRRPPP
Aburgerking	LPOPVPPP
Aburnt	TOOPNPPP
Aburrito	RKPPTPPP
Abutatama	LQTPOPPP
Abuttered	MYNPMPPP
Abuttermilk	KXRPMPPP
Abuttery	VKPPPPPP
Aby	UMOPOPPP
Acab	WLMPPPPP
Acacik	NVOPMPPP
Acaffeine	VLOOPPPP
Acake	RPJOVPPP
Acalcium	QOKPVPPP
Acaldo	NLRPSPPP
Acame	SPOPNPPP
Acamel	JVPPPPPP
Acan	TMOPOQQO
Acandied	MNUPPPPP
Acandy	WJOPPPPP
Acanned	LTSPOPPP
Acantaloupe	OUNPNPPP
Acappuccino	MRSPNPPP
Acaramel	PLSPRPPP
Acaramelised	TKPPRPPP
Acarnita	POTPMPPP
Acasserole	MMPPWPPP
Acelestial	LUPPPPPP
Achaa	NUMPPPPP
Achamoy	MVOPNPPP
Achana	MOVPOPPP
Acharred	SLSPOPPP
Acharsiu	OSTPKPPP
Achawanmushi	PVLPNPPP
Achee	POMPUPPP
Acheese	OPOQUOOO
Acheesy	SLSPOPPP
Acheong	NOMPVPPP
Achestnut	KTSPPPPP
Achewy	SKSPPPPP
Achicken	OOROSOOO
Achikuwa	PVMPLPPP
Achilled	UKRPNPPP
Achipotle	NLVOROOO
Achippy	LTPPPPPP
Achocolate	OLTPRPPP
Achoi	NUNPPPPP
Achojang	IRVPPPPP
Achop	QKNPVPPP
Achow	MPNPUPPP
Achundo	LWNPOPPP
Achunk	TPOPSNNP
Achunky	SLUPLPPP
Acilantro	LNPSSPPP
Acitron	ONUPNPPP
Aclassic	TKOPRPPP
Acleaned	NOUPNPPP
Aclementine	TRLPNPPP
Acloud	ULOPPPPP
Aclove	MPWPNOOP
Aclub	JSPPTPPP
Acoated	TOIPUPPP
Acoating	MPMPVPPP
Acob	TLNPTPPP
Acobra	KUPPPPPP
Acoco	VPKPROPP
Acocoa	SJUPNPPP
Acola	NLWPPPPP
Acold	TOOPOPPP
Acoleslaw	NVNPNPPP
Acollard	PUOPLPPP
Acombo	FSPPXPPP
Acomfort	VONPNPPP
Acompose	LTPPPPPP
Acon	VPOPLPPP
Acongee	QMOOTPPP
Aconsomme	NWNPMPPP
Acook	KSNPTPPP
Acooking	NNQPTPPP
Acooky	TOMNSPPP
Acool	ZLNPNPPP
Acored	JOWPPPPP
Acornbread	PUQPJPPP
Acorner	WQOPMNOP
Acortado	LTOPRPPP
Acourgetti	PVLPOPPP
Acouscous	NWOPMPPP
Acox	KRSPPPPP
Acrab	RMNOUPPP
Acrabby	UKPPPPPP
Acracked	XNOPKPPP
Acrackling	WMMPNPPP
Acranberry	TOQPMPPP
Acrayfish	LTSPMPPP
Acrazy	MQUPMPPP
Acreaming	LOUPPPPP
Acreamy	TKRPQPPP
Acreme	OMQPUPPP
Acrepe	HSSORPPP
Acrinkle	NWNPNPPP
Acrumb	NOPNTPPP
Acrumbled	SMTPMPPP
Acrunch	OMNPWPPP
Acrust	MOOTSOOO
Actr	MSPPPPPP
Acu	KUPPPPPP
Acubed	OPVPKPPP
Acup	MQNOTROP
Acurrant	ONUPNPPP
Acurtido	KXNPPPPP
Acut	LQTPQPPP
Acutting	VLOPOPPP
Ad	WKNPOPPP
Adabba	WJOPPPPP
Adai	VOOPLPPP
Adaikon	PLTPPPPP
Adairy	NOMPVPPP
Adal	PUOPMPPP
Adanish	SMMPSPPP
Adanmuji	NUOPNPPP
Adarjeeling	LVPPOPPP
Adashi	LOUPPPPP
Adate	YIOOPOPP
Adauphinoise	OVNPNPPP
Aday	MNUPQPPP
Adecadent	TLPPPPPP
Adecaf	MRPOTOOO
Adeep	UIPPRPPP
Ademi	PKSPSPPP
Adense	VKPPPPPP
Adeseeded	MOWPMPPP
Adiced	LQVPNPPP
Adidnt	]KMOLPPP
Adiluted	UPQPJPPP
Adip	UKMPSPPP
Adirty	NTPPOPPP
Adog	KOPPWPPP
Adosa	LSMPUPPP
Adragon	MVPPMPPP
Adrained	LNZPMPPP
Adrank	UMPPNPPP
Adrawn	KVPPPPPP
Adressed	XPKPMPPP
Adried	KPWOPOOO
Adrink	LLOPYPPP
Adripping	TOPPMPPP
Adrop	POOPUOMP
Adrumstick	OKSPSPPP
Adry	MQVONPOP
Adumpling	ONLRUPPP
Aduring	TPOPMPPP
Adusted	UPNPMPPP
Aeach	XNNPNPPP
Aearly	TLPPPPPP
Aedam	PLTPPPPP
Aedamame	NXLPOPPP
Aedition	JPPPVPPP
Aeel	KPWPOPPP
Aegg	QMTOROOO
Aeggnog	JVPPPPPP
Aeggplant	ONTPOPPP
Aelevense	UKPPPPPP
Aempanada	PVNPMPPP
Aenchilada	RMMPTPPP
Aenergy	MMONOQUT
Aenglish	NSNPSPPP
Aenoki	POTPNPPP
Aenrobed	XNOPLPPP
Aespresso	NOTPPPPP
Aeverything	HSSPSPPP
Aextra	\\LKOPOOO
Aezme	NTOPOPPP
Af	VLOPPPPP
Afage	PKUPPPPP
Afarm	KSPPRPPP
Afarmer	JSTPPPPP
Afastfood	PRIPUPPP
Afat	QLMRUPPP
Afeather	SMPPPPPP
Afigure	YOONQMNN
Afillet	LQTPTOMP
Afilling	WONPNPOO
Afilo	MNVPOPPP
Afinely	LPVPNPPP
Afinished	UNPPMPPP
Afirm	NLUPQPPP
Afirst	WMPPMPPP
Afish	TPMPPPPP
Afishball	MQVPLPPP
Afishbowl	ULOPPPPP
Afishcake	MOVPNPPP
Afizzy	UKQPOPPP
Aflake	PONPTPPP
Aflaked	PVMPNPPP
Aflaky	VIRPPPPP
Aflan	MSLPTPPP
Aflapjack	KVOPPPPP
Aflavored	TNGOYPPP
Aflaxseed	PTQPLPPP
Aflour	OJSPTPPP
Afluffy	XJOPOPPP
Afolded	VPOPLPPP
Afor	XMOPMPPP
Afortune	LXOPNPPP
Afragrant	ULPPPPPP
Afrank	SNMPQPPP
Afrappuccino	NMNPWPPP
Afree	XIOPRPPP
Afriend	VOOPMPPP
Afrijole	KPVPPPPP
Afrite	NWMPMPPP
Afrittata	NMPPUPPP
Afritter	MQLPWPPP
Afrm	VOMPNPPP
Afrom	TMQPOPPP
Afrosted	LTRPOPPP
Afrothy	WIPPPPPP
Afruit	SNLOUPPP
Afudgy	ULPPPPPP
Afukujinzuke	KVOPPPPP
Agalbi	UQKPPPPP
Agao	JPUPPPPP
Agaram	VMOPMPPP
Agarden	MUOPQPPP
Agarlic	RRSOKPPP
Agarlicky	TLPPPPPP
Agate	VMOPNPPP
Agenmai	PUOPLPPP
Ageorgia	UPNPNPPP
Aghee	OSQPLPPP
Agim	PVNPLPPP
Agingerbread	JWPPQPPP
Agirl	TLOPRPPP
Agizzard	MRTPMPPP
Aglenfiddich	KUPPPPPP
Aglutenfree	NQLPUPPP
Aglutinous	PLUPPPPP
Ago	OKOPYPPP
Agochujang	PMVPNPPP
Agoji	POUPLPPP
Agolden	TNRQMPPP
Agomen	LUQPNPPP
Agooey	ULPPPPPP
Agoreng	NNOPVPPP
Agot	UMOPOPPP
Agraham	RJRPSPPP
Agrande	MNOPMUUO
Agrated	MRTPMPPP
Agravy	ROMPRPPP
Agraze	LTPPPPPP
Agreek	LTUPLPPP
Agremolata	LTOPPPPP
Agrilled	MTSONPPP
Agruyere	OLSPRPPP
Aguava	MNNPWPPP
Agujju	LTPPPPPP
Agula	NLSPTPPP
Ahad	ZMOPLPPP
Ahalf	TLOPSPPP
Ahalfsugar	JN[PMPPP
Ahalved	OPUPLPPP
Ahamburg	TNKPSPPP
Ahandful	MNOPKXRP
Ahangover	VPMPMPPP
Ahannah	ULOPPPPP
Aharmless	MSPPPPPP
Ahas	VONPNPPP
Ahashbrown	RVKNPPPP
Ahazelnut	ORTPKPPP
Ahead	POOPXNLP
Aheaped	XPOPMPLP
Ahearty	QLSPPPPP
Ahei	QSPPLPPP
Aher	XJPPOPPP
Aherb	RIRPSPPP
Aherby	UKPPPPPP
Aherring	MXOPMPPP
Ahigh	OOOPTOPP
Ahijiki	PWNPKPPP
Ahint	PWPPOKOP
Ahis	XJPPOPPP
Ahiyayakko	MVNPNPPP
Ahoesik	UKPPPPPP
Ahoisin	PNUPMPPP
Ahokkaido	LSPPQPPP
Aholy	MOUPPPPP
Ahome	PVOPLPPP
Ahomemade	UPKPRPPP
Ahorseback	LPPPTPPP
Ahorseradish	MVPPMPPP
Ahotdog	NPPOSPPP
Ahulled	OPVPKPPP
Ahum	MNTROPPP
Ahummus	MVOPOPPP
Ai	WNOONOOO
Aice	TKOPSPPP
Aiced	MRPTOOOP
Aie	VNOPNPPP
Aim	UNPONPPP
Aincl	WNOPLPPP
Aincluded	TPPPLPPP
Aindian	UNLPQPPP
Aindividual	KPPPUPPP
Aingredient	VOLPOPPP
Ainnocent	LTSPMPPP
Ainside	TTNPKPPP
Ainstead	VPPPKPPP
Aintestine	NPVQKPPP
Aisolate	ONTPPPPP
Ait	WONOMPPP
Aitalian	NQNPSPPP
Aits	WONPNOPP
Ajacket	OLOPWPPP
Ajalapeno	MLSSQPPP
Ajalebi	OUOPLPPP
Ajangjorim	PWIPPPPP
Ajasmine	PTKPRPPP
Ajeonju	KQSPPPPP
Ajerseymike	XJPPPPPP
Ajess	ULOPPPPP
Ajo	WLNPPPPP
Ajuice	SLLPUPPP
Ajuicy	YHOPPPPP
Ajumbo	PTRPPKOP
Ajust	XNNPNPPP
Akadala	PUPPKPPP
Akala	OOWPKPPP
Akale	RQRPLPPP
Akamaboko	NOUPOPPP
Akangkong	PVOPKPPP
Akanten	NMWPNPPP
Akaofu	KVPPOPPP
Akaraage	OVMPOPPP
Akarak	ULPPPPPP
Akari	MUOPNPPP
Akat	XNLPNPPP
Akatsu	TNMPRPPP
Akaya	PQSPLPPP
Akebab	VLNPQPPP
Akenduri	UNOPNPPP
Akernel	LNSPSPPP
Akesar	RLVPKPPP
Akey	OOTPNPPP
Akhichdi	OMOPUPPP
Akin	VPOPMPPP
Akinako	OUPPMPPP
Aking	QNNPSPPP
Akingfish	MOWPOPPP
Akinpira	PWNPKPPP
Akkakdugi	PULPPPPP
Akofta	OLTPPPPP
Akokum	MSTPMPPP
Akonbini	LUOPPPPP
Akorean	NZKPMPPP
Akraut	MMYPOPPP
Akrispykreme	NTPPPPPP
Akuah	PVLPNPPP
Al	VNOPLPSO
Alabneh	PULPOPPP
Alager	NNUPOPPP
Alap	RKTPPPPP
Alard	JSSQOPPP
Alarge	KSPPLPSS
Alast	UNNPOPPP
Alatte	PSLPRPPP
Alavender	ULOPPPPP
Alavosh	NUOPNPPP
Alayer	ZOMPLPPP
Alayered	XONPLPPP
Alayover	ULPPPPPP
Aleaf	QTSOQNLO
Alean	LQSPQPPP
Aleek	OMSPRPPP
Aleft	UOOPMPPP
Aleftover	_IKPOPPP
Alemongrass	MOTPPPPP
Alemuni	VLNPPPPP
Aless	KPXPMPPP
Alevel	TOUPOMMP
Alife	ULOPPPPP
Alightly	LQSPQPPP
Alim	TLPPPPPP
Alimau	PSMPPPPP
Aline	WNOPNOPP
Alingonberry	NWOPMPPP
Alittle	WMPPONOP
Aloaf	OPPPVOMP
Alobster	QLPPSPPP
Alol	SPPPMPPP
Alondi	LVPPOPPP
Alondon	MTPPPPPP
Along	KPTPQPPP
Alotus	QNTPMPPP
Alou	PPMPSPPP
Alouisa	KUPPPPPP
Alow	WKPPPPPP
Alowsalt	NQJPWPPP
Alowsugar	LPSPRPPP
Alox	RUMNNPPP
Alunch	WLNPQOPP
Aluscious	UKPPPPPP
Alychee	ORUPKPPP
Am	XNOPLPPP
Amachine	KTPPRPPP
Amackerel	OQTPLPPP
Amadeleine	ULOPPPPP
Amakan	UKPPPPPP
Amanner	KUPPPPPP
Amaple	QLTOQPPP
Amargarine	PJNPXPPP
Amargherita	NLSPSPPP
Amarigold	KUPPPPPP
Amarinade	NNMPWPPP
Amarinara	OUKPQPPP
Amarinated	VOMPNPPP
Amarmalade	MWOPNPPP
Amarmite	OWOPLPPP
Amarshmallow	MRSRMPPP
Amasala	NOPPTPPP
Amash	NTOPPPPP
Amashed	RSROKPPP
Amasin	OONPTPPP
Amatcha	PJXPOPPP
Amate	KPPPVPPP
Amattha	PULPOPPP
Ameal	OLOPWPPP
Ameat	MPNOYOOO
Ameatball	QKQPTPPP
Amedium	MPRPMRSO
Amei	WNMPNPPP
Amelting	WMPPMPPP
Amenma	NNUPOPPP
Amerah	PPLPUPPP
Amexican	MVKPSPPP
Amicrowave	LUQPOPPP
Amicrowaved	UOOPNPPP
Amike	OPTPMPPP
Amild	JOXPOPPP
Amilo	PUOPLPPP
Amince	UMPNQPPP
Aminced	LPVOPOPP
Aminestrone	LSRPOPPP
Amini	JVTOMNRO
Aminus	ZONPKPPP
Aminute	KVOPQPPP
Amisir	NQTPMPPP
Amix	OMNPXPPP
Amixed	TLQOROOP
Amocha	ONMPVPPP
Amon	TLPPPPPP
Amoong	OPVPKPPP
Amore	SLSPOPPP
Amoriawase	KPOPVPPP
Amortadella	NTRPNPPP
Amozzarella	OMUPPPPP
Amr	VKPPPPPP
Amrs	WKOPPPPP
Ams	OONPUPPP
Amtr	NSPPOPPP
Amuesli	LRQPQPPP
Amuffin	SNMPSPPP
Amugful	ULPPPPPP
Amulberry	TOOPOPPP
Amultigrain	MRUOOOOO
Amum	VLPPPPPP
Amunchy	TLPPPPPP
Amuscat	LRUPMPPP
Amushy	PTMPPPPP
Amussel	KRVPOPPP
Amutton	RIUPOPPP
Amy	XLPOOOOO
Anana	IVRPNPPP
Anapa	PKWPNPPP
Anasi	NXMPMPPP
Anatto	MUPPNPPP
And	TNOPNPPP
Anduja	PKPPUPPP
Anear	UOOPMPPP
Aneck	KOOPWPPP
Anectarine	OVLPNPPP
Aneep	OWMPMPPP
Anegi	LPUPNPPP
Anest	ZJNPNPPP
Anewton	VNNPOPPP
Anibble	VNPPPMPO
Anigiri	PMSPQPPP
Anip	TLPPPPPP
Ano	UOOOSNNO
Anondairy	NOKPZPPP
Anonfat	LUSOOOOO
Anoodle	RLOQTPPP
Anoryangjin	VPKPOPPP
Anos	VMOPOPPP
Anothing	YNMPMPPP
Ant	UOMPOPPP
Anugget	SLNPTPPP
Anut	SJNOWPPP
Anutella	MUQPOPPP
Anutty	UKPPQPPP
Aoat	OQTOQNOO
Aoaxaca	OMTPPPPP
Aoctopus	PORPNPPP
Aoff	UOPPNPPP
Aoffal	POUPLPPP
Aoffice	WKOPNPPP
Aoil	QKOQVPOP
Aokra	PRSPKPPP
Aolive	TPQQLPOP
Aorchard	VLNPOPPP
Aorder	YOOPNLMQ
Aoriginal	MOOPUPPP
Aoroshi	PPMPTPPP
Aotah	OTNPPPPP
Aother	LPOPVPPP
Aout	YNNPLPPP
Aoutside	WOMPMPPP
Aover	SPSPKPPP
Ap	VLOPQPPP
Apan	GVQPRPPP
Apandan	OOVPLPPP
Apanini	PLQPTPPP
Apanko	MMWPOPPP
Apapad	OURPJPPP
Apapaya	LVOPOPPP
Aparmesan	NVMPOPPP
Apart	LSQPQPPP
Apaste	NOLPXPPP
Apastry	OMOOWPPP
Apatty	TNJPTPPP
Apayday	YLMPNPPP
Apecan	OUMPOPPP
Apeel	FPVQTPPP
Apeeled	LOXPMPPP
Apepero	LTPPPPPP
Apepper	VLOPQPPP
Apepsi	OTPPMPPP
Aperfectly	ULPPPPPP
Aperilla	NRUPLPPP
Aperinaise	MUQPMPPP
Apetit	PVPPKPPP
Aphulka	NVNOPPPP
Apickled	LRTPPPPP
Apie	SKLPVPPP
Apig	KURQMPPP
Apigeon	NONPUPPP
Apilau	PVMPNPPP
Apillowy	XJOPPPPP
Apint	QNPPPUMP
Apiping	TMOPOPPP
Apistachio	NRUPLPPP
Apizza	VHOPTPPP
Aplain	MURPMPPP
Aplant	QOMOUOOO
Aplate	POOOUONQ
Aplatter	ULNORPPP
Apms	VLPPNPPP
Apocket	MPOPTPPP
Apod	LLTPTPPP
Apodded	NNTPPPPP
Apoint	WLOPOPPP
Apok	POKPVPPP
Apolenta	OXLPMPPP
Apomegranate	OUPPMPPP
Apomfret	MRSPNPPP
Apool	VLPPOPPP
Apop	SJNPUPPP
Apopcorn	KWOPOPPP
Apopped	LPOPUPPP
Apopper	NUNPNPPP
Apopping	NPNPTPPP
Apork	OLSOTOOP
Aport	SNOPPPPP
Aportion	LOPPPQTP
Apouch	OOPPVQLP
Apowder	MMPPWPPP
Aprof	TLPPPPPP
Apromite	PUOPMPPP
Aprosciutto	NSSPMPPP
Aprotein	SNKOUPOP
Aprovolone	OJWPQPPP
Apu	NUOPNPPP
Apuerto	NPNPUPPP
Apuff	NLSPTPPP
Apulao	TJOPSPPP
Apunch	LWOPNPPP
Apuree	NNMPWPPP
Aquartered	OPVPKPPP
Aquartersugar	MPXPLPPP
Arabe	OPNPTPPP
Aragu	PKOPUPPP
Aramekin	UKPPPPPP
Aramen	SJQPTPPP
Arare	MOVPOPPP
Arasam	PQTPLPPP
Arasher	XJOPOPPP
Aratatouille	LYNPNPPP
Araw	LTTPNOPP
Aready	HTSPQPPP
Areally	VMNPPPPP
Ared	NMTPSOOO
Areduced	TPPPLPPP
Areese	UNNPPPPP
Arefried	NUNPPPPP
Aregular	MRWPJMSP
Aremoved	LPPPUPPP
Arestaurant	WNJPRPPP
Arhubarb	NTRPMPPP
Arib	SJUPNPPP
Aribbon	RMNPTPPP
Arigatoni	PLOPVPPP
Aring	PPPPUNMP
Arinsed	MPXPKPPP
Arioja	PMOPUPPP
Aripe	UKOPRPPP
Arisotto	LROPSPPP
Aroll	VIOPTPPP
Arolled	XKNPPPPP
Aromaine	YJQPLPPP
Aroot	LRQPRPPP
Arose	QLVPNPPP
Aroughly	POTPMPPP
Aroux	LPTPPPPP
Ars	UKPPPPPP
Aruby	VNOPNPPP
Arump	MMWPPPPP
Arutabaga	OPUPLPPP
As	VMPPNPPP
Asabja	NMUPOPPP
Asaffola	LTPPPPPP
Asaffron	WNNPNPPP
Asago	NPURLPPP
Asahur	UKPPPPPP
Asalad	ORMOUPPP
Asalmon	NKVORPPP
Asalted	MNUPRPPP
Asaltine	OWMPNPPP
Asambal	OTRPKPPP
Asambar	OVMPOPPP
Asan	TMMPRPPP
Asandwich	RPLOTPPP
Asardin	KTOPRPPP
Asatsuma	OUMPNPPP
Asauce	SLMPVPPP
Asauerkraut	LYQPLPPP
Asausage	PJRPUPPP
Asauteed	QWKPMPPP
Asaw	VMPPNPPP
Ascallion	OKUPRPPP
Aschmear	TJQPPPPP
Ascoop	MNQPORSP
Ascooped	PRTPJPPP
Ascroll	KUPPPPPP
Aseared	LSPPRPPP
Aseasoning	NOOOVPPP
Asecond	SMOPRPPP
Aseed	THLPYPPP
Asemi	MPUPOPPP
Aseparately	WPNPLPPP
Aserved	VOOPLPPP
Aserving	PMPPPUOP
Aset	RNNPTPOP
Asev	OQRRLPPP
Ashady	UKPPPPPP
Ashank	NONPUPPP
Ashaped	RMNPTPPP
Ashatteringly	TMPPOPPP
Ashell	GPSTSPPP
Ashelled	LQWPLPPP
Ashepherd	NNSPRPPP
Ashio	PSSPKPPP
Ashort	WKMPQPPP
Ashortcake	OPNPSPPP
Ashot	QOOPWNMO
Ashredded	NSUPLPPP
Aside	UTNONNMP
Asilky	WJPPPPPP
Asimmered	[OMPIPPP
Asimple	WLMPPPPP
Asixinch	NQOPNNXO
Asizzling	TLPPPPPP
Askewer	WPPPKPPP
Askin	EORTVPPP
Askinless	KOK\\PPPP
Askipped	WNNPNOPP
Asleigh	LPPPTPPP
Aslice	JMNPTSTO
Asliced	QRSOLPPP
Aslimfast	PPLPTPPP
Aslow	USMPLPPP
Asmall	OQOOJQTS
Asmashed	OVQPKPPP
Asmoked	MRTOPOOP
Asmoky	TISPPPPP
Asmoothy	LPOPVPPP
Asnap	TKQPPPPP
Asnipped	KSRPPPPP
Asoaked	SPTPJPPP
Asofrito	OOVPMPPP
Asoftened	SPQPLPPP
Asome	XMNPOPPP
Asoup	TLNPSPPP
Asouth	KUPPPPPP
Aspecial	KORPUPPP
Aspice	UKQPPPPP
Aspiced	VIRPPPPP
Asplash	PPOPKWOP
Asponge	PMVPNPPP
Aspray	UMOPPPPP
Aspread	KQRPSPPP
Asprinkle	MTTONQNO
Asquash	RKOPUPPP
Asqueezed	SNQPNPPP
Asriracha	PTPPLPPP
Ast	UMNPRPPP
Astale	KPUPPPPP
Asteamed	MWSOLOPP
Asteaming	WIPPPPPP
Asteeped	VPLPNPPP
Astew	QMMOVPPP
Astewed	MUMPRPPP
Astick	SOPPROLO
Astill	\\NLPLPPP
Astir	WPNPLPPP
Astirfry	TRNPMPPP
Astock	UJOPRPPP
Astomach	TPPPLPPP
Astone	NNSSNPPP
Astoned	OPUPLPPP
Astore	VSNOOMOO
Astrawberry	LRUPOPPP
Astring	LTLPTPPP
Astrip	ROMOTPOO
Astroopwafel	IYPPOPPP
Astrudel	NPMPTPPP
Astudded	RPOPOPPP
Astyle	LOOPVPPP
Asu	LVNPPPPP
Asub	QJSPRPPP
Asucculent	TMPPPPPP
Asugarfree	HTPTQPPP
Asummer	PURPJPPP
Asun	VLRONOOO
Asunday	UMOPOPPP
Asundried	PLRPSPPP
Asuper	JVQPOPPP
Asupper	VNPPLPPP
Asweet	SQTOONNO
Asweetened	SQHPVPPP
At	WKMPQPPP
Atabbouleh	OWNPMPPP
Atablespoon	LPOPMSUP
Atabouli	PSRPKPPP
Ataco	QOLPTPPP
Atajin	OWMPMPPP
Atall	LONPMUVO
Atallboy	VLPPNPPP
Atamarind	MSRPNPPP
Atandoori	MNUPOPPP
Atangy	WKOPPPPP
Atapa	SMMPSPPP
Atart	SMOPSPPP
Atartare	MUQPNPPP
Atarte	ONTPOPPP
Atawa	JSPPTPPP
Atea	TPMOQPPP
Ateh	PTOPMPPP
Atempeh	NNUPOPPP
Atempura	QISPSPPP
Aten	OKSPRPPP
Atender	WMNPPOPP
Atequila	QOTOMPPP
Athat	UOQPMPPP
Athick	RSSOQKOO
Athickened	VPNPLPPP
Athigh	JPVOROOO
Athin	QSSOSJMO
Athum	PTPPMPPP
Atiffin	KUPPQPPP
Atil	TNPPNPPP
Ating	LUOPPPPP
Atiny	TQOPMPPP
Ato	WONONPPP
Atoast	NWKPROOO
Atoasted	JSWPMPPP
Atoasty	VIOPSPPP
Atoffee	QLVPMPPP
Atofu	PNROROPP
Atomyam	PLWPNPPP
Atonic	PKPPVPPP
Atoo	UOOPMPPP
Atook	VMPPNPPP
Atopping	HPQRVPPP
Atortilla	OLRQRPPP
Atouch	UPPPQLOP
Atricep	TLPPPPPP
Atriple	JSRPQPPP
Atteok	POUPMPPP
Atube	XPOPMONP
Atully	LVOPOPPP
Aturkish	MQOPTPPP
Aturmeric	QNUPLPPP
Atwice	JWPPOPPP
Atwining	LTPPPPPP
Atype	JPOPWPPP
Audon	NLSPSPPP
Auh	VNNPOPPP
Aula	UKPPPPPP
Aulam	PTPPLPPP
Aum	VNNPOPPP
Aume	OPUPLPPP
Auncooked	KOXPNPPP
Aunder	WOOPKPPP
Aunsweetened	KSSQOPPP
Aup	NPMPVOPP
Aupper	LUPPPPPP
Ausual	WONPMPPP
Avanilla	LQTOQOOO
Avaran	PTPPLPPP
Avegan	IRRPTPPP
Avegetable	NOROSPPP
Avegetarian	LULPSPPP
Avelvety	TLPPPPPP
Avenison	JSSPPPPP
Aventi	NMPPNTSP
Avermicelli	PIUPRPPP
Avibe	NOLPWPPP
Avine	LTSPMPPP
Avitagen	LVPPOPPP
Awafer	MUPPOPPP
Awarm	VPMPNPPP
Awas	YNOPKPPP
Awashed	KPWPOPPP
Awater	RLSORPOP
Awe	VOOPLPPP
Awedge	NTOORRNO
Aweighed	UOOPMPPP
Aweight	UPOPMPPP
Awensleydale	MQOPTPPP
Awent	TNPPOPPP
Awfh	VNNPMPPP
Awheat	KPTPSPPP
Awhich	UPOPMPPP
Awhile	VOOPMPPP
Awhipped	JRUPROOO
Awhiskey	OOUPMPPP
Awhite	KPUOTOOO
Awhiz	MPUPNPPP
Awhole	PQTOQLPO
Awholefood	SLPPQPPP
Awholemeal	NQUOOOOO
Awholesome	VJPPPPPP
Awide	MPUPOPPP
Awife	LQOPVOPP
Awine	WLLOSPPP
Awing	TOMPQPPP
Awiv	UNOPNPPP
Awrap	SMNPSPPP
Awrapped	UOOPMPPP
Awth	VNOPNPPP
Axiao	VNMPOPPP
Ay	VPLPNPPP
Ayam	PLRPRPPP
Ayee	UOQPKPPP
Ayerba	JSSPPPPP
Ayoajung	TPPPLPPP
Ayoutiao	NTSPKPPP
Ayupdduk	LTPPPPPP
Azero	ORKPTPPP
Azesty	SMPPPPPP
Azi	VLOPOPPP
Azone	UNOPOPPP
Azucchini	OOUPMPPP
A\u4e1d	NPMPUPPP
A\u4e8b\u7ed9	VKOPPPPP
A\u51bb\u67e0\u8336	PVMPMPPP
A\u5364\u86cb	PTNPNPPP
A\u5473	NOKPXPPP
A\u5473\u589e	MTPPPPPP
A\u5495\u565c\u8089	POUPLPPP
A\u5634\u8fb9\u8089	PTNPMPPP
A\u591c	VJPPPPPP
A\u5929\u6c14\u597d\u51b7	TOPPMPPP
A\u5947\u4e9a\u7c7d	NOVPMPPP
A\u5976	KPOSSPPP
A\u5988\u5988	UKPPPPPP
A\u5c0f\u7c73\u7ca5	PVOPLPPP
A\u5c0f\u9f99\u867e	WKPPMPPP
A\u62cc\u996d	PUPPLPPP
A\u663c	UKPPPPPP
A\u6930\u679c	PTMPOPPP
A\u70eb\u9752\u83dc	PVLPNPPP
A\u73cd\u73e0	PTLPPPPP
A\u751c	MUOPOPPP
A\u7c89	MOPPTPPP
A\u7f8e\u4e43\u6ecb	LPPTPPPP
A\u8150\u76ae	OPUPMPPP
A\u8584\u8106	LPSSNPPP
A\u8d70	UOOPMPPP
A\u8d70\u8471	LOOWNPPP
A\u91cc	XOMPLPPP
A\u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
A\u98df\u5497	VNOPMPPP
A\u997c	NTOPPPPP
A\u9985	VONPMPPP
A\u9999	MPPTPPPP
A\u9e21\u7ffc	PQSPLPPP
A\u9ed1	LTPPPPPP
A\ub9db	MOMPWPPP
A\uc57c\uc2dd	SMPPPPPP
B#0,0005 	YNOOMOOO
B#0.002 	YNNONOOO
B#0.003 	ZMOONNOO
B#0.004 	WNPPMOOP
B#0.03 	XMOPOOOP
B#0.04 	XMOPONOP
B#0/001/2 	NMOPOVRO
B#0/001/4 	MNOOQSSO
B#0/002 	UPPPNNPP
B#000 	RNOPQROO
B#01 	SMNNOTRO
B#01size 	MMOONVUO
B#02 	SNNNOSRO
B#02size 	NNOOMTUO
B#03 	TNNNPSQO
B#03size 	PMOPNVRO
B#04 	UMONPRPN
B#exactg 	OMNNNTUQ
B#exactkg 	WPPPOLOO
B#exactlb 	UOPPOONO
B#exactmg 	WPPPPJOP
B#exactml 	MNNONVSP
B#exactoz 	MNOONUUN
B#unitbasket 	UPPPPNLR
B#unitbox 	OOPPPPTN
B#unitfinger 	NTRPRKOP
B#unitglass 	POOPOSPO
B#unithandful 	OPPPPMWN
B#unitladle 	PPPPPMVN
B#unitplate 	MOOPPNRU
B#unitpot 	TTPPPJNR
B#unitpump 	PSTPPMMP
B#unitscoop 	OPOPPVPM
B#unitshot 	ORWPPOJO
B#unitsquare 	OOPPPQTM
B#unittablespoon 	NNOOOUSN
B#unitteaspoon 	NNOPOSTO
B#w0a 	OMQONSSO
B#w0half 	QONNPSSN
B#w0quarter 	TOOPOORN
B#w0shared 	KNNOOUH]
B#w0split 	LORPNQJZ
B#w0three 	QROPPLTN
B#w0two 	MNOPPQTP
B#w1 	TMNNOUQO
B#w1size 	MNNONXSO
B#w2a 	ONOOOWPO
B#w2size 	MNOOOUTO
B#w3 	PNNNPURO
B#x1 	OMOPMSVP
B#x2 	MNOONOWR
B#x3 	OOOPMPVP
B1% 	NRLPVPPP
B196doublelemon (-	PLMTSPPP
B1meat2vegetable -)	PPTPLPPP
B2% 	MOLPYPPP
B3% 	UOPPLPPP
B30% 	RMUPLPPP
B4.5% 	UPMPNPPP
B5star (-	VKOPPPPP
Ba 	TMNNOVPN
Babout 	WNOPNPPP
Babsolute 	SPPPMPPP
Bacross 	UPPPLPPP
Bactual 	WKPPPPPP
Baexactoz 	MNOOOXOO
Bafter 	URNPKPPP
Bagain 	UPOPLPPP
Baged 	KUNPTPPP
Bahi ()	PNSPPPPP
Baioli ()	PVKPOPPP
Bair 	JSRPQPPP
Baka 	YONPKPPP
Baloevera (-	PULPPPPP
Baloo ()	PIVPQPPP
Bamericano ()	LWOPNPPP
Bamtibhaat -)	PUPPLPPP
Bamul 	IYOPOPPP
Bamy 	VLPPOPPP
Bangel 	KUPPPPPP
Banimal 	LRRPQPPP
Banko ()	ONVPNPPP
Banna 	VMMPPPPP
Bany 	OPNNVPPP
Bapp 	SNPPPPPP
Bappa 	TNNPPPPP
Bapplesauce ()	OWKPOPPP
Barabica 	LTOPRPPP
Baround 	VOOPLPPP
Bartichoke 	LRSPOPPP
Bas 	VOOPMPPP
Basian 	MSOPQPPP
Basize 	RLONNWRO
Basparagus ()	NYNPLPPP
Bat 	YNROIPOO
Bate 	[MNPLPPP
Batop 	TPPPMPPP
Batta ()	PMVPMPPP
Baunitbit 	XPPPPMMP
Baunitcup 	NOOOOTRQ
Baunitfootlong 	NWPPPKPP
Baunitglass 	QOPPPRPO
Baunithandful 	MOPPOQUO
Baunitpinch 	TPPPPLPP
Baunitshot 	MPPPPQTP
Baunitside 	XPPPPJOO
Baunitspoonful 	OPPPPSOP
Baunitstick 	WPPPPLOO
Baunittablespoon 	NOPPPTOP
Baunitteaspoon 	MPOPPVOP
Baussy 	UPMPNPPP
Bayam ()	NOLPWPPP
Bayran ()	PWLPMPPP
Bb 	XJOPPPPP
Bbaby 	XMMPOPPP
Bbabybel ()	OTOPNPPP
Bback 	WOOPNPOP
Bbaconeggandcheese (-	WKNPPPPP
Bbaconroll (-	TKPPQPPP
Bbag 	PNOPLUSO
Bbagged 	LVPPOPPP
Bbake 	OOOOTPPP
Bbakedpotato (-	OMPPTPPP
Bbakery 	UNKPRPPP
Bbaklava ()	LVNPPPPP
Bbaladi 	LTPPPPPP
Bball 	NPOPUQMP
Bbamboo 	ORRPMPPP
Bbananaleaf (-	VMMPPPPP
Bbangkit 	MOOPTPPP
Bbanmiansoup -)	PPUPKPPP
Bbar 	PTOPWKKP
Bbara 	OLWPNPPP
Bbarebelloreo -)	PPTPLPPP
Bbarista 	IPXPPPPP
Bbase 	UPLPPPPP
Bbased 	MOOPUPPP
Bbasically 	UONPMPPP
Bbatch 	TOOPNPPP
Bbath 	UONPNPPP
Bbatter ()	WNMPOPPP
Bbattered 	NPUPNPPP
Bbeancurry (-	PLSPPPPP
Bbeansproutsoup (-	PTOPMPPP
Bbed 	XOOPONMO
Bbeef ()	OMTPRPPP
Bbeefnoodle (-	TLNPRPPP
Bbeehoonkuehdry -)	PPTPLPPP
Bbeen 	IOUPSPPP
Bbefore 	XOOPKPPP
Bbegedil ()	PUNPNPPP
Bbenedict 	VKOPOPPP
Bbernaise 	NVNRMPPP
Bbesan ()	UHSPPPPP
Bbetween 	YPOPIPPP
Bbeverage 	MPOPTPPP
Bbfast 	VLPPNPPP
Bbhaji ()	NKQPWPPP
Bbhutta ()	KUPPPPPP
Bbibim 	OPNPTPPP
Bbig 	TNOPOKUP
Bbiscoff ()	KRTPOPPP
Bbiscotti ()	MUOPOPPP
Bbiscuit ()	SKPOTPPP
Bbison 	MSPPPPPP
Bbit 	VNNRPPLO
Bblack 	JPVPQPPP
Bblackcurrant ()	PKPPUPPP
Bblanket 	QLNPVPPP
Bbloodorange (-	OMTPQPPP
Bbluberry 	NWLPOPPP
Bblue 	MSTONPPP
Bblueberry ()	QSRPKPPP
Bboat 	WMNPMPPP
Bbob 	KRPPRPPP
Bbodega 	KUPPPPPP
Bboil 	MPPPTPPP
Bboiled 	QOTPMPPP
Bbone 	DSUSRPPP
Bboondi ()	PSMPPPPP
Bboost 	KUOPQPPP
Bbostoncream (-	PNVPLPPP
Bbottle 	NMNPPUSP
Bbottled 	NRKPUPPP
Bbowl ()	OMNORRRQ
Bbox 	OQOPUPLO
Bbp 	SMPPPPPP
Bbrain 	ULPPPPPP
Bbraisedbeef (-	PMSPPPPP
Bbraisedduck (-	PKUPPPPP
Bbrand 	JSPPSPPP
Bbreadandbutter -)	TSOPJPPP
Bbreadbutter -)	PSPPMPPP
Bbreadroll (-	OYOPJPPP
Bbreadstick ()	NWNPMPPP
Bbreast 	MNVPPPPP
Bbrew ()	PLPPUPPP
Bbrewed 	VNMPOPPP
Bbrickfield 	UOPPLPPP
Bbright 	VMOPOPPP
Bbrisket ()	OPWPJPPP
Bbroccolini ()	PUNPNPPP
Bbroken 	KRUPNPPP
Bbroth ()	OLPRSPPP
Bbrown 	MPTPOPPP
Bbrunch 	VMPPNPPP
Bbuckwheat ()	NOUPOPPP
Bbuilt 	UOOPMPPP
Bbulgogi ()	NUPPMPPP
Bbun ()	QKRPSPPP
Bburger ()	RKPPSPPP
Bburgerking 	LPOPVPPP
Bburgerwithcheese -)	PNVPLPPP
Bburgerwiththelot -)	POLPVPPP
Bburnt 	TQMPNPPP
Bburrito ()	SLPPRPPP
Bbutatama 	LQTPOPPP
Bbutterchickenrice -)	PVPPJPPP
Bbuttered 	MXNPMPPP
Bbuttermilk 	KXRPLPPP
Bbuttery 	VKPPPPPP
Bby 	UMOPOPPP
Bcab ()	WLMPPPPP
Bcacao ()	PLVPOPPP
Bcacik 	NVOPMPPP
Bcaesar ()	SJNPVPPP
Bcaesarsaladwithchicken -)	POTPLPPP
Bcafelatte (-	PNTPNPPP
Bcaffeine 	VLOOPPPP
Bcake ()	TMLOTPPP
Bcalcium 	QOKPVPPP
Bcaldodepollo (-	NLRPSPPP
Bcame 	SPOPNPPP
Bcamel 	JVPPPPPP
Bcan 	TMOPOQQO
Bcandied 	MMVPPPPP
Bcandy ()	VIOPSPPP
Bcanned 	LRSPPPPP
Bcannedpeach (-	PULPOPPP
Bcannedwhitebean (-	PUMPNPPP
Bcantaloupe ()	OUNPNPPP
Bcappuccino ()	MRSPNPPP
Bcaramel ()	PKUPPPPP
Bcarnita ()	POTPMPPP
Bcasserole ()	MMPPWPPP
Bcelery ()	MWOPNPPP
Bcelestial 	LUPPPPPP
Bcerealbar (-	OVOPLPPP
Bchaa ()	NUMPPPPP
Bchaat ()	UPPPLPPP
Bchaipoh (-	PLUPOPPP
Bchaipohomelette (-	PUOPMPPP
Bchamoy 	MVOPNPPP
Bcharred 	SMRPOPPP
Bchashu ()	NNVPNPPP
Bchawal ()	NVNPNPPP
Bchawanmushi ()	PVLPNPPP
Bchee 	POMPTPPP
Bcheesestick (-	PUMPMPPP
Bcheesy 	UKQPPPPP
Bcheong 	OPMPTPPP
Bcherry ()	WILOTPPP
Bchestnut 	KTSPPPPP
Bchewy 	SKSPPPPP
Bchickencaesar (-	POLPTPPP
Bchickencurry (-	PULPPPPP
Bchickencurryandrice -)	PTPPMPPP
Bchickennoodle -)	PPVPJPPP
Bchickenrice (-	SKTPMPPP
Bchickenrice -)	PSTPIPPP
Bchickenwing (-	PSLPRPPP
Bchilipepper (-	ULMPRPPP
Bchilled 	UKRPNPPP
Bchinese 	MVMPQPPP
Bchipotle 	NLSPSPPP
Bchippy 	LTPPPPPP
Bchocolate ()	PLSPQPPP
Bchocolateicing (-	PMOPTPPP
Bchoi 	NUNPOPPP
Bchojang 	IRVPPPPP
Bchoppedcheeseonasub -)	PPTPMPPP
Bchoppedsalad (-	OMSPQPPP
Bchundo 	LWNPOPPP
Bchunk 	TPOPSNNP
Bchunky 	SLVPLPPP
Bcilantro ()	LNPSSPPP
Bcinnamonroll (-	SKMPUPPP
Bcitron 	ONUPNPPP
Bclassic 	TKOPRPPP
Bcleaned 	NOUPNPPP
Bclementine ()	TRLPNPPP
Bcloud 	ULOPPPPP
Bclove 	MPWPNOOP
Bclub 	ISPPUPPP
Bcoated 	TOIPUPPP
Bcoating 	MPMPVPPP
Bcob ()	UMOPPPPP
Bcobra 	KUPPPPPP
Bcocoa ()	SJSPPPPP
Bcoconutmilk (-	QJVPPPPP
Bcoconutrice (-	PQSPMPPP
Bcoconutyogurt (-	PUOPLPPP
Bcoffeemilk -)	PTPPLPPP
Bcola ()	NMWPOPPP
Bcold 	VPPPLPPP
Bcoleslaw ()	OUNPNPPP
Bcollard ()	PUOPLPPP
Bcombo 	FSPPXPPP
Bcomfort 	VONPNPPP
Bcompose 	LTPPPPPP
Bcon 	VPOPKPPP
Bcongee ()	OMQOTPPP
Bconsomme 	NWNPMPPP
Bcook 	KSNPTPPP
Bcookingspray (-	OOMPVPPP
Bcooky ()	TPKNSPPP
Bcool 	ZJNPNPPP
Bcored 	JOWPPPPP
Bcornbread ()	PUQPJPPP
Bcorner 	XPOPMNNP
Bcornonthecob (-	PVKPQPPP
Bcornonthecob -)	ONOPUPPP
Bcortado ()	LTOPRPPP
Bcostco 	VKPPPPPP
Bcottagecheesebowl (-	PMPPSPPP
Bcourgetti ()	PVLPOPPP
Bcouscous ()	NUOPNPPP
Bcox 	KRSPPPPP
Bcrabby ()	UKPPPPPP
Bcrabmeat (-	PPLPTPPP
Bcracked 	XNOPKPPP
Bcrackling ()	WMMPNPPP
Bcranberry ()	TJRPPPPP
Bcrazy 	MQUPMPPP
Bcream ()	QJPQUPPP
Bcreaming 	LOUPPPPP
Bcreamlatte (-	PJPPVPPP
Bcreamtea -)	PUPPKPPP
Bcreamy 	RLRPQPPP
Bcreme 	OKQPVPPP
Bcrinkle 	NWNPNPPP
Bcrumb 	NOPNTPPP
Bcrumbled 	SMTPMPPP
Bcrust 	MOOUQPPP
Bctr 	MSPPPPPP
Bcu 	KUPPPPPP
Bcubed 	OPVPKPPP
Bcup 	ONOOTROP
Bcupcorn ()	PLTPPPPP
Bcurrant 	ONUPNPPP
Bcurry ()	PLPPUPPP
Bcurryrice -)	PVPPJPPP
Bcurtido 	KXNPPPPP
Bcustard ()	QLSQOPPP
Bcut 	ISUPPPPP
Bd 	WLNPOPPP
Bdabba ()	WJOPPPPP
Bdai 	VOOPLPPP
Bdaikon ()	PLTPPPPP
Bdal ()	QWPPIPPP
Bdalbhaat -)	PTSPIPPP
Bdanish ()	SMMPSPPP
Bdanmuji ()	NUOPNPPP
Bdarjeeling 	LVPPOPPP
Bdashi 	LOUPPPPP
Bdate ()	ZIPOOPPP
Bdauphinoise ()	OVNPNPPP
Bday 	MNUPPPPP
Bdecadent 	TLPPPPPP
Bdecaf ()	MQPOTOOO
Bdeep 	SLPPRPPP
Bdemiglace (-	PKVPPPPP
Bdense 	VKPPPPPP
Bdeseeded 	MOWPMPPP
Bdiced 	KSTPNPPP
Bdidnt 	]KMOLPPP
Bdiet 	ORJPUPPP
Bdiluted 	UPQPJPPP
Bdinner 	ULOOROPP
Bdinnerroll (-	MYOOMPPP
Bdip ()	UKMPSPPP
Bdog 	JPPPVPPP
Bdosa ()	LUNPRPPP
Bdoubleespresso (-	PLTPPPPP
Bdr 	WIPPPPPP
Bdrained 	LNZPMPPP
Bdrank 	UMPPNPPP
Bdrawn 	KVPPPPPP
Bdressed 	XPKPMPPP
Bdried 	JRWPNPPP
Bdrink 	LLPPYPPP
Bdripping 	TOPPMPPP
Bdrop 	QPOPUOMP
Bdrumstick ()	OKSPSPPP
Bdry 	MQROQPPP
Bduck ()	RNLQSPPP
Bdumpling ()	OOLRSPPP
Bduring 	TPOPMPPP
Bdusted 	UPNPMPPP
Beach 	XNNPNPPP
Bearly 	TLPPPPPP
Bedam ()	PLTPPPPP
Bedamame ()	NXLPOPPP
Bedition 	JPPPVPPP
Beel 	KPWPOPPP
Begg ()	QMUPPOOO
Beggbagel (-	PLPPTPPP
Beggfriedrice (-	PTPPMPPP
Beggnog 	JVPPPPPP
Beggovereasy (-	PQOPPPPP
Beggplant ()	POSPOPPP
Beggrice -)	PNVPLPPP
Beggroasted (-	PTOPMPPP
Beggsalad (-	ONTPPPPP
Beggwhite (-	ULPPOPPP
Belevense 	UKPPPPPP
Bempanada ()	PVNPLPPP
Benchilada ()	RMMPTPPP
Benergy 	MMONOQUT
Benoki ()	POTPMPPP
Benrobed 	XNOPLPPP
Bespresso ()	NOTPOPPP
Beverything 	GVSPPPPP
Beverythingbagel (-	OKQPVPPP
Bextra 	]LKOPOOO
Bezme 	NTOPOPPP
Bf 	VLOPPPPP
Bfactor 	LTPPPPPP
Bfafdajalebi -)	PTPPLPPP
Bfage ()	PKUPPPPP
Bfarm 	KSPPRPPP
Bfarmer 	JSTPPPPP
Bfastfood 	PRIPUPPP
Bfat 	QLMRUPPP
Bfeather 	SMPPPPPP
Bfigure 	YOONQMNN
Bfillet 	LQTPSOMP
Bfilling 	WONPNPOO
Bfilo ()	MNVPOPPP
Bfinely 	LPVPNPPP
Bfinished 	UNPPMPPP
Bfirst 	WMPPMPPP
Bfish ()	YJNPPPPP
Bfishandchip -)	QMPPSPPP
Bfishball ()	OLXPMPPP
Bfishbowl ()	ULOPPPPP
Bfishcake ()	NOVPNPPP
Bflake ()	POOPSPPP
Bflakedalmond (-	PVMPNPPP
Bflaky 	VIRPPPPP
Bflan ()	MSLPTPPP
Bflapjack ()	KVOPPPPP
Bflat 	OOVPMPPP
Bflavored 	TMGOYPPP
Bflaxseed ()	PTQPLPPP
Bflour ()	OKQPUPPP
Bflourtortilla (-	PNSPOPPP
Bfluffy 	XJOPOPPP
Bfolded 	VPOPLPPP
Bfor 	XMOPMPPP
Bfortune 	LXOPNPPP
Bfragrant 	ULPPPPPP
Bfrank 	SNMPQPPP
Bfrappuccino ()	NMNPWPPP
Bfree 	XIOPRPPP
Bfrenchoniondip (-	PUOPLPPP
Bfried 	RVMOMPOP
Bfriedchicken (-	SMNPSPPP
Bfriedegg (-	PUOPMPPP
Bfriedonion (-	PMUPOPPP
Bfriend 	VOOPMPPP
Bfrijole 	KPVPPPPP
Bfrite 	NXMPMPPP
Bfrittata ()	NMPPUPPP
Bfritter 	MQLPVPPP
Bfrm 	VOMPNPPP
Bfrom 	TMQPOPPP
Bfrothy 	WIPPPPPP
Bfrozen 	KUQOQOPP
Bfrozenyogurt (-	PONPTPPP
Bfruit ()	SMLNWPPP
Bfudgy 	ULPPPPPP
Bfukujinzuke 	KVOPPPPP
Bgalbi ()	UQKPPPPP
Bgao 	JPTPRPPP
Bgaram 	TPOPMPPP
Bgarden 	MTRPMPPP
Bgarlic ()	QNSOOPPP
Bgarlicbread (-	USONLPPP
Bgarlicdip (-	PVKPOPPP
Bgarlicky 	TLPPPPPP
Bgarlicsauce (-	OIUQSPPP
Bgate 	VMOPNPPP
Bgenmai ()	PUOPLPPP
Bgeorgia 	UPNPNPPP
Bghee ()	ORSPLPPP
Bgim ()	PVNPLPPP
Bgingerbeer (-	PLUPOPPP
Bgingerbread 	JWPPQPPP
Bgirldinner (-	TLPPPPPP
Bgizzard 	MRTPMPPP
Bglass 	OROOLTPQ
Bglenfiddich 	KUPPPPPP
Bglutenfree 	NQLPUPPP
Bgochujang ()	PMVPNPPP
Bgoji 	POVPLPPP
Bgolden 	VIPQPPPP
Bgomen 	LUQPNPPP
Bgooey 	ULPPPPPP
Bgot 	UMOPOPPP
Bgrahamcracker (-	PKQPSPPP
Bgrande 	MNOPMUUO
Bgranolabar (-	OUNPNPPP
Bgrape ()	MURPLPPP
Bgrated 	MRTPMPPP
Bgravy ()	RNMPSPPP
Bgraze 	LTPPPPPP
Bgreek 	MMVPQPPP
Bgreeksalad (-	PXNPKPPP
Bgreekyogurt -)	POOPRPPP
Bgreenbean (-	PUKPPPPP
Bgreenchutney (-	PRRPMPPP
Bgreenonion (-	PTLPPPPP
Bgreensalad (-	PWKPOPPP
Bgremolata 	LTOPPPPP
Bgrilled 	MTQPOPPP
Bgrilledsalmon (-	PTLPPPPP
Bgruyere ()	OLSPRPPP
Bguacamole ()	PSPPMPPP
Bguava ()	MNNPWPPP
Bgujju 	LTPPPPPP
Bgulamelaka (-	PKUPPPPP
Bhad 	ZMOPLPPP
Bhaddock ()	OSNPPPPP
Bhalfandhalf -)	POMPUPPP
Bhalfbaked (-	VKLPRPPP
Bhalfsugar 	JN[PMPPP
Bhalloumi ()	LTROOPPP
Bhalloumisalad (-	PLPPUPPP
Bhalved 	OPUPLPPP
Bhamburg ()	TNKPSPPP
Bhandful 	MNOPKXRP
Bhangover 	VPMPMPPP
Bhannah 	ULOPPPPP
Bharmless 	MSPPPPPP
Bhas 	VONPNPPP
Bhashbrown ()	RVKNPPPP
Bhazelnut ()	ORTPKPPP
Bheaped 	XPOPMPLP
Bhearty 	QLSPPPPP
Bher 	XJPPOPPP
Bherb ()	RIRPSPPP
Bherby 	UKPPPPPP
Bherring 	MXOPMPPP
Bhigh 	OOOPUOPP
Bhijiki ()	PWNPKPPP
Bhint 	PWPPOKOP
Bhis 	XJPPOPPP
Bhiyayakko ()	MVNPNPPP
Bhoesik 	UKPPPPPP
Bhoisin ()	PNUPMPPP
Bhokkaido 	LSPPQPPP
Bholy 	MOUPPPPP
Bhomemade 	UPKPRPPP
Bhorseback 	LPPPTPPP
Bhorseradish 	MUPPNPPP
Bhotdogbun (-	PLOPUPPP
Bhotelbreakfast (-	XHPPPPPP
Bhulled 	OPVPKPPP
Bhum 	MNTROPPP
Bhummus ()	MWOPNPPP
Bi 	XNOONOOO
Bice ()	UHNPVPPP
Biced 	MTNUMPPP
Bie 	VNOPNPPP
Bim 	UNPONPPP
Bincl 	WNOPLPPP
Bincluded 	TPPPLPPP
Bindian 	VNLPQPPP
Bindividual 	KPPPUPPP
Bingredient 	VOLPOPPP
Binnocent 	KUPPPPPP
Binside 	TTNPKPPP
Binstant 	JVNPSPPP
Binstead 	VPPPKPPP
Bintestine 	NPVQKPPP
Bisolate 	OOTPPPPP
Bit 	WONPMPPP
Bitalian 	MRLPTPPP
Bits 	XONPMPPP
Bjacketpotato (-	OMOPVPPP
Bjagarikosalad -)	PPXPHPPP
Bjalapeno ()	NLSSQPPP
Bjangjorim ()	PWIPPPPP
Bjeerarice (-	OWKPOPPP
Bjeonju 	KQSPPPPP
Bjerkchickenriceandpea --	PTPPLPPP
Bjerkchickenwithriceandpea -)	PJPPVPPP
Bjess 	ULOPPPPP
Bjo 	UPMPOPPP
Bjuice ()	SMLQTPPP
Bjuicy 	YHOPPPPP
Bjumbo 	NSSPQKOP
Bjust 	UPNPNPPP
Bkaju ()	UNMPPPPP
Bkale ()	RPRPLPPP
Bkamaboko 	NOUPOPPP
Bkanten 	NMWPNPPP
Bkaofu 	KVPPOPPP
Bkaraage ()	OUMPOPPP
Bkarak ()	ULPPPPPP
Bkat 	XNLPNPPP
Bkatsu ()	UMMPRPPP
Bkcalmatecheese -)	PPVPJPPP
Bkenduri 	UNOPNPPP
Bkernel 	LNSPSPPP
Bkesar 	RLTPMPPP
Bkey 	OPTPMPPP
Bkidney 	MPWPLPPP
Bkimbap ()	RTOPLPPP
Bkin 	VPOPMPPP
Bkinako 	OUPPMPPP
Bking 	RPLPRPPP
Bkingfish 	MOWPOPPP
Bkkakdugi ()	PULPPPPP
Bkofta ()	PLUPPPPP
Bkokum 	MSTPMPPP
Bkombu ()	PMTPPPPP
Bkonbini 	LTPPPPPP
Bkopio (-	PTMPOPPP
Bkraut 	MMYPOPPP
Bkrispykreme ()	NTPPPPPP
Bl 	VNOPLPSO
Blabneh ()	PULPOPPP
Blady 	NWOPNPPP
Blager ()	NNUPOPPP
Blapcheong (-	PLTPPPPP
Blard 	JSTQNPPP
Blarge 	KSPPLPSS
Blast 	UNNPOPPP
Blatte ()	PSLPRPPP
Blavender 	VMOPNPPP
Blavosh 	NUOPNPPP
Blayer 	ZOMPLPPP
Blayered 	XONPLPPP
Blayover 	ULPPPPPP
Bleaf 	QTSOQNLO
Blean 	LPTPQPPP
Bleek ()	OLSPRPPP
Bleft 	UOOPMPPP
Bleftover 	_IKPOPPP
Blemongrass ()	MOTPPPPP
Blemonpepper (-	POWPJPPP
Blemuni 	VLNPPPPP
Bless 	KPXPMPPP
Blevel 	TOUPOMMP
Blight 	OONPUPPP
Blightly 	LQSPQPPP
Blim 	TLPPPPPP
Blimauiced (-	PSMPPPPP
Blimejuice (-	PXMPLPPP
Bline 	WNOPNOPP
Blingonberry 	NWOPMPPP
Blittle 	YOOPLNOP
Bloaf 	OPPPVOMP
Blol 	SPPPMPPP
Blondi 	LVPPOPPP
Blondon 	MSPPPPPP
Blong 	KRQPRPPP
Blongbean (-	PKVPPPPP
Blotusroot (-	PLRPRPPP
Blou 	PPMPSPPP
Blouisa 	KUPPPPPP
Blow 	WKPPPPPP
Blowfat 	KSPPTPPP
Blowsalt 	NQJPWPPP
Blowsugar 	LPSPRPPP
Blunchbox (-	VMOPOPPP
Bluscious 	UKPPPPPP
Blychee ()	ORUPKPPP
Bm 	\\NMPJPPP
Bmacandcheese -)	PMPPTPPP
Bmachine 	KTPPRPPP
Bmackerel ()	OOVPLPPP
Bmadeleine ()	ULOPPPPP
Bmakan 	UKPPPPPP
Bmanner 	KUPPPPPP
Bmaple ()	RIWOPPPP
Bmargarine ()	PJNPXPPP
Bmargherita ()	NLSPSPPP
Bmarigold 	KUPPPPPP
Bmarinade 	NNMPWPPP
Bmarinated 	VOMPNPPP
Bmarmalade 	MWOPNPPP
Bmarmite ()	OWOPLPPP
Bmarshmallow ()	MRSRMPPP
Bmasala 	NLSPSPPP
Bmasalachai (-	PTMPPPPP
Bmash ()	NWOPLPPP
Bmashed 	QRSPKPPP
Bmasin 	OONPTPPP
Bmatcha ()	PLVPNPPP
Bmate 	KPPPVPPP
Bmattha ()	PULPOPPP
Bmeal 	JOPPXPPP
Bmealprepbox (-	TLPPPPPP
Bmeat 	MPKO[OOO
Bmeatball ()	QKQPRPPP
Bmedium 	NPRPMRSO
Bmeekia (-	PLVPNPPP
Bmeepokdry -)	PPTPMPPP
Bmeesua (-	PSNPOPPP
Bmei 	XNMPNPPP
Bmelting 	WLPPMPPP
Bmenma 	NNUPOPPP
Bmerah 	PPLPTPPP
Bmexican 	MQNPTPPP
Bmicrowave 	LUQPNPPP
Bmicrowaved 	UOOPNPPP
Bmike 	OPTPMPPP
Bmild 	JOXPOPPP
Bmilktea (-	RFRPUPPP
Bmilo ()	PTOPNPPP
Bminceandpotato -)	PUPPKPPP
Bminced 	LPYPMOPP
Bminestrone ()	LSRPOPPP
Bmini 	KTVPJOSO
Bminus 	ZONPKPPP
Bminute 	LUOPQPPP
Bmisir 	NQTPMPPP
Bmisosoup (-	OWMPMPPP
Bmix 	OOOPTPPP
Bmixed 	UOOPMPPP
Bmixedleaf (-	PSMPPPPP
Bmixedvegetable (-	PLUPOPPP
Bmocha ()	ONMPVPPP
Bmochi ()	SJPPTPPP
Bmon 	TLPPPPPP
Bmoong 	ONVPMPPP
Bmore 	SLSPOPPP
Bmoriawase 	KPOPVPPP
Bmortadella 	NTRPNPPP
Bmozzarella ()	OMUPPPPP
Bmr 	VKPPPPPP
Bmrs 	WKOPPPPP
Bmtr 	NSPPOPPP
Bmuesli ()	LRQPQPPP
Bmuffin ()	SNMPSPPP
Bmugful 	ULPPPPPP
Bmulberry ()	TOOPOPPP
Bmultigrain ()	LPVOPOOO
Bmum 	VLPPPPPP
Bmunchy ()	TLPPPPPP
Bmuscat 	LSUPLPPP
Bmushroomsauce (-	PLNPVPPP
Bmushroomtoast -)	PTSPJPPP
Bmushypea (-	PTMPPPPP
Bmussel ()	KRVPOPPP
Bmutton ()	SHSPRPPP
Bmy 	XLPOOOOO
Bnaked 	NUOPNPPP
Bnana 	IVRPNPPP
Bnapa ()	PJWPNPPP
Bnasi ()	OUNPNPPP
Bnasibiryanichicken -)	PPUPKPPP
Bnasibiryanimutton -)	PPTPLPPP
Bnasiimpit (-	PMSPPPPP
Bnasilemakwithchicken -)	PPKPVPPP
Bnatto ()	MUPPNPPP
Bnd 	TNOPNPPP
Bnear 	UOOPMPPP
Bneck 	KOOPWPPP
Bnectarine ()	OVLPNPPP
Bneep 	OWMPMPPP
Bnegi 	LPUPNPPP
Bnest 	ZJNPNPPP
Bnewton 	VONPOPPP
Bnibble 	VNPPPMPO
Bnigiri ()	PMSPPPPP
Bnip 	TLPPPPPP
Bno 	UPQONOOO
Bnondairy 	MQNPUPPP
Bnondairymilk (-	PNLPWPPP
Bnonfat 	KUOOSPPP
Bnoodlesoup (-	PNNPTPPP
Bnoryangjin 	VPKPOPPP
Bnos 	VMOPOPPP
Bnothing 	YNMPMPPP
Bnt 	UOMPOPPP
Bnut ()	SKOOUPPP
Bnutella ()	MUQPNPPP
Bnutty 	UKPPQPPP
Boat ()	NMWOQOOP
Boatflour (-	PKUPPPPP
Boatlatte (-	OTPPOPPP
Boatmilk -)	PTOPOPOP
Boaxaca 	OMTPPPPP
Boctopus 	PORPNPPP
Boff 	UOPPNPPP
Boffal 	POUPLPPP
Boffice 	TOOPNPPP
Boil ()	QLOQTPPP
Bokra ()	PRSPKPPP
Boldfashioned (-	SNPPQOPP
Bolive ()	VMNQNPPP
Bomelette ()	LQNPVPPP
Bonion ()	RIRSQPPP
Bonionring (-	PVKPOPPP
Borchard 	VLNPOPPP
Border 	YOOPNLMQ
Boriginal 	MOPPUPPP
Boroshi 	PPMPTPPP
Botah ()	OTNPPPPP
Bother 	LPOPVPPP
Bout 	YNNPLPPP
Boutside 	WOMPMPPP
Bover 	TQMPOPPP
Boysteregg (-	PMUPNPPP
Bp 	VLOPQPPP
Bpadthai (-	WJPPOPPP
Bpan 	GURPSPPP
Bpandan 	OOVPLPPP
Bpanini ()	PLQPTPPP
Bpanko ()	MMWPOPPP
Bpapaya ()	KUPPPPPP
Bpaper 	VKPPPPPP
Bparmesan ()	NWMPOPPP
Bpart 	LSQPQPPP
Bpasta ()	RLQORPPP
Bpaste 	NOLPXPPP
Bpastel 	UKPPPPPP
Bpastry ()	OMPOVPPP
Bpatty ()	TNJPTPPP
Bpayday 	YLMPNPPP
Bpea ()	RTNPMPPP
Bpeanut ()	OPVQJPPP
Bpeanutbuttercup (-	PPTPLPPP
Bpeasoup (-	UJQPPPPP
Bpecan ()	OUMPOPPP
Bpeel 	FPVQTPPP
Bpeeled 	LOXPMPPP
Bpepero ()	LTPPPPPP
Bpeperoalmond -)	PPTPLPPP
Bpepper ()	WIOPRPPP
Bpeppersauce (-	PSLPRPPP
Bperfectly 	ULPPPPPP
Bperilla 	NPVPMPPP
Bperinaise 	MUQPMPPP
Bpetit 	PVPPKPPP
Bphulka ()	NVNOPPPP
Bpickled 	KVQPOPPP
Bpickledonion (-	PLUPPPPP
Bpie ()	TLMPTPPP
Bpig 	KQTROPPP
Bpigeon 	NONPUPPP
Bpillowy 	XJOPPPPP
Bpint 	QNPPPUMP
Bpiping 	TMOPOPPP
Bpistachio ()	NRUPLPPP
Bpitapocket (-	PLOPUPPP
Bplain 	LUSPMPPP
Bplate 	PPOOUONQ
Bplatter 	ULNORPPP
Bpms 	VLPPNPPP
Bpocket 	MPPPTPPP
Bpod 	LLTPTPPP
Bpodded 	NNTPPPPP
Bpoint 	WLOPOPPP
Bpolenta ()	OXLPMPPP
Bpomegranate ()	OTQPLPPP
Bpomfret 	MRSPNPPP
Bpool 	VLPPOPPP
Bpopcorn ()	MUMPQPPP
Bpopper 	NVNPNPPP
Bpopping 	NPNPTPPP
Bpork ()	MMWPPPPP
Bporkbelly (-	RNUPLPPP
Bporkchoprice -)	PRSPJPPP
Bporkfloss (-	PUIPSPPP
Bporknoodle -)	PPVPJPPP
Bporkribsoup (-	PMMPWPPP
Bporkroll (-	UPLPOPPP
Bporkscratching (-	PVLPOPPP
Bport ()	SNOPPPPP
Bportion 	LOPPPQTP
Bpot 	PNNPURNO
Bpotato ()	RLUNPPPP
Bpotatobhaji (-	PMTPPPPP
Bpotnoodle (-	MUOPOPPP
Bpouch 	OOPPVQLP
Bpowder 	MMQPVPPP
Bprince 	MTPPPPPP
Bprof 	TLPPPPPP
Bpromite 	PUOPMPPP
Bprosciutto ()	NSSPMPPP
Bprotein 	UKLPTPPP
Bprovolone ()	OJWPQPPP
Bpuerto 	NPNPUPPP
Bpuffpastry (-	PLVPOPPP
Bpulled 	UPOPLPPP
Bpulledpork (-	RKQPQPPP
Bpunch 	LWOPNPPP
Bpuree 	NNMPWPPP
Bquartered 	OPVPKPPP
Bquartersugar 	MPXPLPPP
Bquinoa ()	NUQOMPPP
Bquinoasalad (-	ONOPTPPP
Brabe 	OPNPTPPP
Bragu ()	PKOPUPPP
Braisin ()	PMNPVPPP
Bramekin 	UKPPPPPP
Bramen ()	TJQPRPPP
Brare 	MOVPOPPP
Brasam ()	POTPMPPP
Brasher ()	[HNPOPPP
Bratatouille 	LYNPNPPP
Braw 	KSVPNOPP
Bready 	FUSPRPPP
Breally 	VMNPPPPP
Bredbean (-	PNTRNPPP
Breddate (-	PJUPRPPP
Bredleicester (-	PMTPOPPP
Bredrice (-	PULPPPPP
Breduced 	TPPPLPPP
Breese ()	UMNPPPPP
Bregular 	MRVPKMSP
Bremoved 	LPPPUPPP
Brendang ()	PNVPLPPP
Brendangayam (-	PUOPMPPP
Brestaurant 	WNJPRPPP
Brhubarb 	NTPPOPPP
Brib ()	SJTPPPPP
Bribbon 	RMNPTPPP
Brice ()	PUMQPOOO
Briceandpea (-	PVNPMPPP
Briceball (-	PITPSPPP
Bricebowl (-	SHKPYPPP
Bricenoodlesoup (-	PLOPUPPP
Briceomelette (-	PVNPLPPP
Briceomelette -)	PVPPJPPP
Brigatoni ()	PLOPVPPP
Bring 	PPPPUNMP
Brinsed 	MPXPKPPP
Brioja ()	PMOPUPPP
Bripe 	UKOPRPPP
Brisotto ()	KROPTPPP
Broasted 	NTSPKPPP
Broastedcauliflower (-	PSOPNPPP
Broastedpepper (-	PLQPSPPP
Broastedpotato (-	PWLPNPPP
Broastedredpepper (-	PJSPSPPP
Broll ()	VIMPTPPP
Brolled 	YMLPOPPP
Bromaine ()	ZHQPMPPP
Broot 	LSRPQPPP
Brotibakarkaya -)	PPTPLPPP
Broughly 	POTPMPPP
Broux 	LPTPPPPP
Brs 	UKPPPPPP
Bruby 	VNOPNPPP
Brum ()	QMSPOPPP
Brump 	MMWPPPPP
Brutabaga 	OSSPLPPP
Bryebread (-	PVPPKPPP
Bs 	VMPPNPPP
Bsabja 	NMUPOPPP
Bsabzi ()	QJNPVPPP
Bsaffola 	LTPPPPPP
Bsaffron ()	XMKPPPPP
Bsahur 	UKPPPPPP
Bsalad ()	NQJNXPPP
Bsaladbar (-	VKPPPPPP
Bsaladchicken -)	PVPPJPPP
Bsaladcream (-	PVPPKPPP
Bsaladdressing (-	PPKPUPPP
Bsalmon ()	NMXPNPPP
Bsalmonandvegetable -)	PVPPJPPP
Bsalt ()	UMLQQPPP
Bsaltandvinegar (-	PKSPRPPP
Bsalted 	LOUPQPPP
Bsaltine ()	OWMPNPPP
Bsambal ()	OJWPPPPP
Bsambar ()	OVMPOPPP
Bsan 	UMMPQPPP
Bsandwich ()	QQLOSPPP
Bsardin 	KTOPRPPP
Bsatsuma ()	OUMPNPPP
Bsauce ()	RLMPUPPP
Bsauerkraut 	LYQPLPPP
Bsauteed 	QVLPMPPP
Bsaw 	VMPPNPPP
Bscampiandchip -)	PNPPSPPP
Bschmear ()	TJQPPPPP
Bscoop 	MONPPSTP
Bscooped 	PRTPJPPP
Bscroll 	KUPPPPPP
Bseared 	LSPPRPPP
Bseasalt (-	PLNPWPPP
Bseasoning ()	NOOOVPPP
Bsecond 	SMOPRPPP
Bseed ()	THLPYPPP
Bsemi 	MOUPPPPP
Bseparately 	WPNPLPPP
Bserved 	VOOPLPPP
Bserving 	PMPPPUOP
Bset 	POOPUPOP
Bsev ()	OQRRLPPP
Bshady ()	UKPPPPPP
Bshank 	NONPUPPP
Bshaped 	RMNPTPPP
Bshatteringly 	TMPPOPPP
Bshell 	GPSTRPPP
Bshelled 	LQWPLPPP
Bshepherd 	NNWPNPPP
Bshort 	WKLPRPPP
Bshortcake 	OPNPSPPP
Bshortstack (-	SMPPPPPP
Bshot 	QOOPWNMO
Bshredded 	MUQPMPPP
Bshrimpcracker (-	PULPOPPP
Bside 	XNQONNMP
Bsilky 	WJPPPPPP
Bsimmered 	[OMPIPPP
Bsimple 	XLMPPPPP
Bsixinch 	NQOPNNXO
Bsizzling 	TLPPPPPP
Bskewer ()	UPPPLPPP
Bskin 	EOSTUPPP
Bskinless 	KOK\\PPPP
Bskipped 	WNNPNOPP
Bsleigh 	LPPPTPPP
Bslice 	JMOPTSTO
Bslimfast ()	PPLPTPPP
Bslow 	USMPLPPP
Bsmall 	MPPOJRUS
Bsmoked 	JSPPSPPP
Bsmokedhaddock (-	PLTPQPPP
Bsmoky 	TISPPPPP
Bsmoothy ()	MPOPTPPP
Bsnipped 	KSRPPPPP
Bsoaked 	SPTPJPPP
Bsoda ()	QJROTPPP
Bsofrito 	OOVPMPPP
Bsoftdrink (-	PNTPOPPP
Bsoftened 	SPQPLPPP
Bsome 	XMNPOPPP
Bsoup ()	ULLQTPPP
Bsous 	OOUPNPPP
Bsouth 	KUPPPPPP
Bsoy ()	NPUPNPPP
Bspaghetti ()	MMUPRPPP
Bspice ()	UKQPPPPP
Bspiced 	VIRPPPPP
Bspicy 	KPVQOOPP
Bsplash 	PPOPKWOP
Bsponge 	PMVPNPPP
Bspray 	ULOPPPPP
Bspread 	KRRPQPPP
Bspring 	MPSOQPPP
Bsprinkle ()	MTTONQNO
Bsqueezed 	SNQPNPPP
Bsriracha ()	PTPPLPPP
Bst 	UMNPRPPP
Bstale 	KPUPPPPP
Bsteamed 	MTSOMPPP
Bsteamedricecake (-	PKUPPPPP
Bsteaming 	WIPPPPPP
Bsteeped 	VPLPNPPP
Bstewed 	MUMPSPPP
Bstick 	QOQPSOLP
Bstill 	\\NLPLPPP
Bstir 	WPNPLPPP
Bstirfry ()	UONPOPPP
Bstock ()	UJOPRPPP
Bstomach 	TPPPLPPP
Bstone 	NNSSNPPP
Bstoned 	OPUPLPPP
Bstore ()	VSNOOMOO
Bstrawberry ()	LSTPNPPP
Bstrip 	RONOTPOO
Bstroopwafel 	IYPPOPPP
Bstrudel 	NPMPTPPP
Bstudded 	RPOPOPPP
Bstyle 	KOOPVPPP
Bsu 	LVNPPPPP
Bsub ()	QJRPTPPP
Bsucculent 	TMPPPPPP
Bsugarfree 	HSPTQPPP
Bsun 	VLRONOOO
Bsundaylunch (-	VLOPOPPP
Bsundriedtomato (-	PLRPSPPP
Bsuper 	JVQPOPPP
Bsupper 	VNPPLPPP
Bsweet ()	VOUOJOOO
Bsweetened 	SQHPVPPP
Bsweetpotato (-	PGWPRPPP
Bsweetpotatofry (-	PYJPNPPP
Bsweetpotatooatmeal (-	PTPPMPPP
Bsweetsauce (-	PNUPMPPP
Bsweettea (-	PSPPMPPP
Bt 	WLNPPPPP
Btabbouleh ()	OWNPMPPP
Btablespoon 	LPOPMSUP
Btabouli ()	PSRPKPPP
Btaco ()	RMMPUPPP
Btajin ()	OWMPMPPP
Btall 	LONPMUVO
Btallboy 	VLPPNPPP
Btamarind 	MSSPNPPP
Btandoori 	MOTPOPPP
Btangy 	WKOPPPPP
Btapa ()	SMMPSPPP
Btaro ()	NMUPPPPP
Btart 	SLOPRPPP
Btartar 	MOTRNPPP
Btartare 	MUQPNPPP
Btarte 	ONTPOPPP
Btea ()	UMMORPPP
Bteaegg (-	MVNPOPPP
Btempeh ()	NNUPOPPP
Btender ()	WMNPPOPP
Btendon (-	OKSPRPPP
Btequila ()	QOUOMPPP
Bteriyakichicken (-	OMWPMPPP
Bthat 	VNQPMPPP
Bthick 	RRTPOKOO
Bthickened 	VPNPLPPP
Bthigh 	JPWOQOOP
Bthin 	SRUPQJMO
Bthreeinone 	MOOPVPPP
Bthumup (-	PTPPMPPP
Btiffin 	KUPPQPPP
Btiger 	MTOPOPPP
Btil 	TNPPNPPP
Btin 	PNPPMTRP
Bting 	LUOPPPPP
Btiny 	VONPMPPP
Bto 	WONONPPP
Btoasted 	JSWPMPPP
Btoasty ()	VIOPSPPP
Btoffee ()	QLVPMPPP
Btofu ()	PMTPQPPP
Btofumisosoup (-	PTPPLPPP
Btofupuff (-	PLTPPPPP
Btomatosauce (-	OMROUOPP
Btomatosoup (-	ORTPLPPP
Btomyam ()	PLWPNPPP
Btoo 	VNOPMPPP
Btook 	VMPPNPPP
Btopping 	HRRSSPPP
Btortilla ()	PKRQRPPP
Btouch 	UPPPQLOP
Btricep 	TLPPPPPP
Btriple 	JSRPQPPP
Btteok ()	POUPMPPP
Btube 	XPPPMONP
Btully 	LVOPOPPP
Btunainspringwater (-	PJVPPPPP
Btunameltonrye -)	PPTPMPPP
Bturkeysandwich (-	PLUPPPPP
Bturkish 	JRQPTPPP
Bturmeric ()	QNUPLPPP
Btwice 	JWPPOPPP
Btwining 	LTPPPPPP
Btype 	JPOPWPPP
Buh 	VNNPOPPP
Bula 	UKPPPPPP
Bum 	VNNPOPPP
Bume ()	OKWPOPPP
Buncooked 	KOXPNPPP
Bunder 	WOOPKPPP
Bunsweetened 	KRQQQPPP
Bunsweetenedalmondmilk (-	PKUPPPPP
Bunsweetenedsoymilk (-	PVLPOPPP
Bup 	OOMPUPPP
Bupper 	LUPPPPPP
Busual 	WONPMPPP
Bvanilla 	LNVOQOOP
Bvegan 	HTSPSPPP
Bvegetable ()	OJSPUPPP
Bvegetablecurrywithrice -)	PLOPVPPP
Bvelvety 	TLPPPPPP
Bvenison 	JSSPPPPP
Bventi 	NMPPNTSP
Bvermicelli ()	PIVPRPPP
Bvibe 	NOLPWPPP
Bvine 	LTSPMPPP
Bvitagen 	LVPPOPPP
Bvodkaseltzer (-	PMPPTPPP
Bwafer 	MSQPPPPP
Bwaffle ()	VIPPRPPP
Bwalkersaltandvinegar --	PPVPJPPP
Bwarm 	VPMPNPPP
Bwas 	YNOPKPPP
Bwashed 	KPWPOPPP
Bwater ()	QMROQPPP
Bwe 	VOOPLPPP
Bwedge ()	OSOORRNO
Bwedgewithsourcreamandsweetchili --	PWOPKPPP
Bweighed 	UOOPMPPP
Bweight 	UPOPMPPP
Bwendy 	SMPPPPPP
Bwensleydale 	MQOPTPPP
Bwent 	TNPPOPPP
Bwfh 	VNNPMPPP
Bwheat 	KOUPSPPP
Bwhich 	UPOPMPPP
Bwhile 	VOOPMPPP
Bwhipped 	IUQPPPPP
Bwhiskey ()	PNVPMPPP
Bwhite 	JPUOSPPP
Bwhitebean (-	POKPVPPP
Bwhitechocolate (-	PPSPNPPP
Bwhiterice (-	OXKPNOPP
Bwhiz 	MPUPNPPP
Bwhole 	PRSPQKQO
Bwholefoodhotbar (-	VJPPPPPP
Bwholemeal ()	NSROPOOO
Bwholemealspaghetti (-	PTMPPPPP
Bwholemilk (-	NQSOPPOO
Bwholesome 	VJPPPPPP
Bwide 	MPUPOPPP
Bwine ()	WLMORPPP
Bwing ()	TOMPPPPP
Bwingandchip -)	PVPPJPPP
Bwiv 	UNOPNPPP
Bwontonmeedry -)	PPTPLPPP
Bwrap ()	SMOPRPPP
Bwrapped 	UOOPMPPP
Bwth 	VNOPNPPP
Bxiao 	VMNPOPPP
By 	VPLPNPPP
Byerba 	JSSPPPPP
Byoajung ()	TPPPLPPP
Byogurtcoveredraisin (-	PIWPPPPP
Byorkshire ()	PLTPPPPP
Bytfdry -)	PPUPKPPP
Byupdduk 	LTPPPPPP
Bzero 	ORKPTPPP
Bzesty 	SMPPPPPP
Bzichar (-	VLOPOPPP
Bzone 	UNOPOPPP
Bzucchini ()	OMVPNPPP
B\u4e1d 	NPMPUPPP
B\u4e8b\u7ed9 	VKOPPPPP
B\u51bb\u67e0\u8336 ()	PVMPMPPP
B\u5364\u86cb ()	PTNPNPPP
B\u5473 	NOKPXPPP
B\u5473\u589e 	MTPPPPPP
B\u5495\u565c\u8089 ()	POUPLPPP
B\u5634\u8fb9\u8089 ()	PTNPMPPP
B\u591c 	VJPPPPPP
B\u5929\u6c14\u597d\u51b7 	TOPPMPPP
B\u5947\u4e9a\u7c7d 	NOVPMPPP
B\u5976 	KPOSSPPP
B\u5988\u5988 	UKPPPPPP
B\u5c0f\u7c73\u7ca5 ()	PVOPLPPP
B\u5c0f\u9f99\u867e ()	WKPPMPPP
B\u62cc\u996d ()	PUPPLPPP
B\u663c 	UKPPPPPP
B\u6930\u679c ()	PTMPOPPP
B\u70eb\u9752\u83dc ()	PVLPNPPP
B\u73cd\u73e0 ()	PTLPPPPP
B\u751c 	MUOPOPPP
B\u7c89 	MOPPTPPP
B\u7f8e\u4e43\u6ecb 	LPPTPPPP
B\u8150\u76ae 	OPUPMPPP
B\u8584\u8106 	LPSSNPPP
B\u8d70 	UOOPMPPP
B\u8d70\u8471 	LOOWNPPP
B\u91cc 	XOMPLPPP
B\u98df\u3079\u3061\u3083\u3063\u305f 	UOPPLPPP
B\u98df\u5497 	VNOPMPPP
B\u997c 	NTOPPPPP
B\u9985 	VONPMPPP
B\u9999 	MPPTPPPP
B\u9e21\u7ffc ()	PQSPLPPP
B\u9ed1 	LTPPPPPP
B\ub9db 	MOMPWPPP
B\uc57c\uc2dd 	SMPPPPPP
C#0,0005 false	YNOOMOOO
C#0.002 false	YNNONOOO
C#0.003 false	ZMOONNOO
C#0.004 false	WNPPMOOP
C#0.03 false	XMOPOOOP
C#0.04 false	XMOPONOP
C#0/00 false	OLOOMUUR
C#0/000 false	\\MOONMOO
C#0/002 false	UPPPNNPP
C#0/00size false	NNPPMTTP
C#00 false	XNNONQOO
C#01 false	SMNNOTRO
C#01size false	MMOONVUO
C#02 false	SNNNOSRO
C#02size false	NNOOMTUO
C#03 false	TNNNPSQO
C#03size false	PMOPNVRO
C#04 false	UMONPRPN
C#exact false	PLMNMVVP
C#unit false	OLMML[UO
C#w0 false	OMNNMUST
C#w0 true	PNQPVNOO
C#w0size false	OLOOMWTO
C#w1 false	RMNNOVRO
C#w1 true	VPPPONOP
C#w1size false	MNNONXSO
C#w2 false	PNNNNWRP
C#w2size false	MNOOOUTO
C#w3 false	PNNNPURO
C#x1 false	OMOPMSVP
C#x2 false	MNOONOWR
C#x3 false	OOOPMPVP
Ca false	TMNNOVPN
Caexact false	PLOOMZOO
Calcohol() false	SORNPOOO
Calcohol(- false	PVLPROOO
Calcohol-) false	PMPPUOOP
Calcohol-- false	NONOXOOO
Casize false	RLONNWRO
Caunit false	SKMML[RO
Cbean() false	LOUOROPP
Cbean() true	RSROKPPP
Cbean(- false	OUSONOOO
Cbean-) true	OTJPSPPP
Cbean-- false	TONOROOO
Cbread() false	NRPPTNNO
Ccafe() false	NYNOPOOO
Ccafe(- false	N[NNQNNO
Ccereal() true	NQVPKPPP
Cchatter false	gLPLPJKK
Cchatter true	\`LMPLNNN
Ccheese() false	MRTOQOOO
Ccheese(- false	OTSPMOOO
Ccheese(- true	PLQPTPPP
Ccheese-) false	POKPXPPP
Ccured() false	NOWPOOOO
Ccured() true	WGRPPPPP
Ccured(- false	NUSPONOO
Cdetail false	ZPUNPKKL
Cdish() true	ONMQWPPP
Cdish(- false	STQNQMNN
Cdish(- true	PSMPQOPP
Cdish-) false	SSOOPOOO
Cdish-- false	QWKNUNNN
Cdrink() true	QTKPPPPP
Cegg() false	NSSPOOOO
Cegg() true	PQSPMPPP
Cegg(- true	PSNPPPPP
Cegg-) false	OOLOXOOO
Cenergy false	OLNNMQUT
Cfat() false	OTOPQOOO
Cfigure false	YOONQMNN
Cfish() false	PNWNPOOO
Cfish(- false	NSTPOOOO
Cfish-) false	PLSOSPOO
Cfood1 false	ZOQMSLLM
Cfood1 true	TNQOQOOO
Cfood2 false	VQSMTLLM
Cfood2 true	VLQPRNNN
Cfood3 false	TRTNTLLM
Cfruit() false	TOTNPOOO
Cfruit() true	P[MOKOOO
Cfruit(- false	NUSOMOOO
Cgrain() true	NLNRWPPP
Cgrain(- false	OUTOLOOO
Cgrain-) false	PULOPQOO
Cmeasure false	TMPLLTTN
Cmeasure true	QOQP_MFN
Cmeat() false	RLUOQOOO
Cmeat() true	ULQOOPPP
Cmeat(- false	ORUOPNOO
Cmeat-- false	TONOROOO
Cmilk(- false	NTTOOOOO
Cnut() false	OIWPTOOO
Cnut() true	OUPONOOP
Cnut-) false	RNLPVPPP
Cnut-) true	OOMPUPPP
Cother() true	ORRPLPPP
Cpotato() false	OMRORROP
Cpotato() true	O]LOMNOO
Cpotato(- false	PZPOLNNO
Cpotato(- true	OXOPLOPP
Cpotato-) false	QJMPZOPP
Csandwich() false	QNMOXOOO
Csandwich() true	VJROQPPP
Csandwich(- false	OTONTNOO
Csandwich-- false	QNOOWONO
Csauce() true	SSMPMPPP
Csauce(- false	OTPRRNNN
Csauce-) false	ONOOWOOO
Cseller false	TTPOPMNN
Cseller true	VPOOOOOO
Cshake() false	NLPOYOPP
Cshake(- false	NVMOSNOO
Csnack() false	WNOPOOOO
Csnack() true	L_KQMOOO
Csnack(- false	NUPOQOOO
Csnack(- true	OVMPNPPP
Csnack-) true	OMKP[POP
Csoup() false	OVMQPOOO
Csoup(- false	OTOOSNOO
Csoup-) true	PPUPLPPP
Csoup-- false	OMNO[OOO
Cspice() false	VISPPOOO
Cspice() true	OLYPLPPP
Cspice(- false	OOTPPPPP
Csweet() false	VOPNRONO
Csweet() true	PRNOUOOO
Csweet(- false	QTSNQNNN
Csweet(- true	LRSPPOPP
Csweet-) true	PNLOXOOO
Csweet-- false	NRQOUOOO
Cunknown1 false	bNNMPLLM
Cunknown1 true	XMNOROOO
Cunknown2 false	bMRMOKLM
Cunknown2 true	UNLPUOOO
Cunknown3 false	YTRNOLLM
Cvegetable() false	QSVNNNNN
Cvegetable() true	NWPRLOOO
Cvegetable(- false	M[ROMNNN
Cvegetable(- true	OXNPMPOP
Cvegetable-) false	NNSOSOOO
Cvegetable-) true	RQMPQPPP
Cyogurt() false	OXPOKPPP
D#0,0005 005	YNOOMOOO
D#0.002 002	YNNONOOO
D#0.003 003	ZMOONNOO
D#0.004 004	WNPPMOOP
D#0.03 .03	XMOPOOOP
D#0.04 .04	XMOPONOP
D#0/00 1/2	NMOPOVRO
D#0/00 1/4	MNOOQSSO
D#0/000 /10	WNOPNOOP
D#0/002 002	UPPPNNPP
D#00 000	XNNONQOO
D#01 #01	SMNNOTRO
D#01size ize	MMOONVUO
D#02 #02	SNNNOSRO
D#02size ize	NNOOMTUO
D#03 #03	TNNNPSQO
D#03size ize	PMOPNVRO
D#04 #04	UMONPRPN
D#exact ctg	OMNNNTUQ
D#exact tkg	WPPPOLOO
D#exact tlb	UOPPOONO
D#exact tmg	WPPPPJOP
D#exact tml	MNNONVSP
D#exact toz	MNOONUUN
D#unit are	OOPPPQTM
D#unit ass	POOPOSPO
D#unit ate	MOOPPNRU
D#unit box	OOPPPPTN
D#unit dle	PPPPPMVN
D#unit ful	NOPPPNWN
D#unit ger	NTRPRKOP
D#unit hot	ORWPPOJO
D#unit oon	MMOONWUN
D#unit oop	OPOPPVPM
D#unit pot	TTPPPJNR
D#unit ump	PSTPPMMP
D#w0 alf	QONNPSSN
D#w0 lit	LORPNQJZ
D#w0 red	KNNOOUH]
D#w0 ree	QROPPLTN
D#w0 ter	TOOPOORN
D#w0 two	MNOPPQTP
D#w0 w0a	OMQONSSO
D#w1 #w1	TMNNOUQO
D#w1size ize	MNNONXSO
D#w2 w2a	ONOOOWPO
D#w2size ize	MNOOOUTO
D#w3 #w3	PNNNPURO
D#x1 #x1	OMOPMSVP
D#x2 #x2	MNOONOWR
D#x3 #x3	OOOPMPVP
Da a	TMNNOVPN
Daexact toz	MNOOOXOO
Dasize ize	RLONNWRO
Daunit ack	XPPPPJOP
Daunit ass	QOPPPRPO
Daunit bag	NOPPOSSP
Daunit bit	XPPPPMMP
Daunit cup	NOOOOTRQ
Daunit ful	KOOOOTSQ
Daunit hot	MPPPPQTP
Daunit ick	WPPPPLOO
Daunit ide	XPPPPJOO
Daunit nch	UPPPPMNP
Daunit ner	ONPPPTOP
Daunit ong	NWPPPKPP
Daunit oon	QNOOOUNO
Dchatter ady	FUSPRPPP
Dchatter ain	XOOPJPPP
Dchatter air	MSQPOPPP
Dchatter ame	VPOPLPPP
Dchatter ana	IVRPNPPP
Dchatter and	GVSPQPPP
Dchatter ank	WMPPMPPP
Dchatter ant	WJOPOPPP
Dchatter any	OPNNVPPP
Dchatter arm	KSPPRPPP
Dchatter art	JUQPQPPP
Dchatter as	VOOPMPPP
Dchatter at	YNROIPOO
Dchatter ate	QMNPVOPP
Dchatter aze	LTPPPPPP
Dchatter by	UMOPOPPP
Dchatter ctr	MSPPPPPP
Dchatter cu	KUPPPPPP
Dchatter cut	ISUPPPPP
Dchatter day	VKTOMPPP
Dchatter den	MTRPMPPP
Dchatter der	WOOPKPPP
Dchatter dog	JPPPVPPP
Dchatter don	MSPPPPPP
Dchatter ead	KRRPQPPP
Dchatter eal	JOPPXPPP
Dchatter ear	QSOPMPPP
Dchatter eel	FPVQTPPP
Dchatter eft	UOOPMPPP
Dchatter ega	KUPPPPPP
Dchatter ell	HPUSPPPP
Dchatter ely	NNVPNPPP
Dchatter end	UMOPPPPP
Dchatter ere	VNOPMPPP
Dchatter ery	VONPMPPP
Dchatter ess	MOXPLPPP
Dchatter est	VKONRPPP
Dchatter ety	UKPPPPPP
Dchatter fin	KUPPQPPP
Dchatter for	XMOPMPPP
Dchatter gao	JPTPRPPP
Dchatter ght	\\KNPKPPP
Dchatter got	WLOPOPPP
Dchatter had	ZMOPLPPP
Dchatter has	VONPNPPP
Dchatter hat	TPPPMPPP
Dchatter hed	TMTPKPPP
Dchatter her	WLNPPPPP
Dchatter his	XJPPOPPP
Dchatter hly	POTPMPPP
Dchatter i	XNOONOOO
Dchatter ich	ULOPRPPP
Dchatter ide	VTLPLPPP
Dchatter ido	LSPPQPPP
Dchatter ike	XMNOOPOP
Dchatter ile	VOOPMPPP
Dchatter im	UNPONPPP
Dchatter ing	VLQQMOOO
Dchatter ini	LTPPPPPP
Dchatter ink	KNOPWPPP
Dchatter isa	KUPPPPPP
Dchatter ish	YJOPPPPP
Dchatter it	WONPMPPP
Dchatter its	XONPMPPP
Dchatter jju	LTPPPPPP
Dchatter kin	EOSTUPPP
Dchatter lly	VRMPKPPP
Dchatter lol	SPPPMPPP
Dchatter lub	ISPPUPPP
Dchatter mal	KQTPPPPP
Dchatter mbo	FSPPXPPP
Dchatter mer	JSTPPPPP
Dchatter mtr	NSPPOPPP
Dchatter mul	IYOPOPPP
Dchatter mum	VLPPPPPP
Dchatter my	XLPOOOOO
Dchatter nch	WKOPPOPP
Dchatter nju	KQSPPPPP
Dchatter nty	YLOPNPPP
Dchatter off	UOPPNPPP
Dchatter ola	LTPPPPPP
Dchatter old	GVRPRPPP
Dchatter ome	]LMOLPPP
Dchatter ond	SMOPRPPP
Dchatter one	LRSRMPPP
Dchatter ong	IUQPQPPP
Dchatter oon	XNOPMPPP
Dchatter oop	ZOPPHPPP
Dchatter ore	XKSPKPPP
Dchatter oul	KVPPPPPP
Dchatter ous	VJPPQPPP
Dchatter out	ZMMONPOP
Dchatter pan	GURPSPPP
Dchatter pod	LLTPTPPP
Dchatter ppy	LTPPPPPP
Dchatter rgy	GRQPWPPP
Dchatter rly	TLPPPPPP
Dchatter rom	TMQPOPPP
Dchatter rst	WMPPMPPP
Dchatter sta	IPXPPPPP
Dchatter sty	SMPPPPPP
Dchatter ted	WJPPOPPP
Dchatter ter	ZONPJPPP
Dchatter to	WONONPPP
Dchatter too	VNOPMPPP
Dchatter ugh	WONPLPPP
Dchatter uh	VNNPOPPP
Dchatter um	VNNPOPPP
Dchatter und	SROPLPPP
Dchatter up	OOMPUPPP
Dchatter ust	VPNPNPPP
Dchatter ute	LUOPQPPP
Dchatter ver	WPMPLPPP
Dchatter was	YNOPKPPP
Dchatter we	VOOPLPPP
Dchatter yle	KOOPVPPP
Dchatter ype	JPOPWPPP
Dchatter() ore	VSNOOMOO
Dchatter(- air	NWOOOOOP
Dchatter(- day	VISPNPPP
Dchatter(- eal	ULOPQPPP
Dchatter(- ing	NQNQVOOO
Dchatter(- irl	TLPPPPPP
Dchatter(- nch	TOOPPPPP
Dchatter(- ner	MYOOMPPP
Dchatter(- old	SNPPQOPP
Dchatter(- ome	MXOPMPPP
Dchatter(- ong	NQTPOOPP
Dchatter(- rty	NUOOPOOO
Ddetail .5%	YPJPMPPP
Ddetail 1%	NRLPVPPP
Ddetail 2%	MOLPYPPP
Ddetail 3%	UOPPLPPP
Ddetail 30%	RMUPLPPP
Ddetail aby	XMMPOPPP
Ddetail ack	JPVPQPPP
Ddetail ade	UPKPRPPP
Ddetail ain	LUSPMPPP
Ddetail aky	VIRPPPPP
Ddetail alt	NQJPWPPP
Ddetail amy	RLRPQPPP
Ddetail ant	QRJPTPPP
Ddetail arm	VPMPNPPP
Ddetail can	NSLPSPPP
Ddetail ced	KTUSJOOO
Ddetail ded	NUUPIPPP
Ddetail den	VIPQPPPP
Ddetail dry	MQROQPPP
Ddetail ein	UKLPTPPP
Ddetail ero	ORKPTPPP
Ddetail ery	YJMPQPPP
Ddetail ese	OWKPPOPP
Ddetail ess	IOM[QPPP
Ddetail esy	UKQPPPPP
Ddetail ewy	SKSPPPPP
Ddetail fat	IRKP\\OOO
Ddetail ffy	XJOPOPPP
Ddetail gan	HTSPSPPP
Ddetail gar	HO\\ONPPP
Ddetail ght	POMPUPPP
Ddetail hed	LUYOHPPP
Ddetail ian	LRMPVPPP
Ddetail ied	OUROMOOO
Ddetail iet	ORJPUPPP
Ddetail ild	KOVPRPPP
Ddetail ill	\\NLPLPPP
Ddetail ine	LTSPMPPP
Ddetail ing	YHLPTPPP
Ddetail ipe	UKOPRPPP
Ddetail iry	MQNPUPPP
Ddetail ite	JPUOSPPP
Ddetail ked	SRTOKOOO
Ddetail led	NSWOIPOP
Ddetail lky	WJPPPPPP
Ddetail lla	LNVOQOOP
Ddetail med	LTUOMPPP
Ddetail nal	MOPPUPPP
Ddetail ned	KRUPOPPP
Ddetail ngy	WKOPPPPP
Ddetail nky	SLVPLPPP
Ddetail oey	ULPPPPPP
Ddetail oky	TISPPPPP
Ddetail old	VPPPLPPP
Ddetail ome	VJPPPPPP
Ddetail ood	PRIPUPPP
Ddetail ort	WKLPRPPP
Ddetail own	MPTPOPPP
Ddetail ped	SVMPKPPP
Ddetail raw	KSVPNOPP
Ddetail sed	WPPOJPOP
Ddetail sic	TKOPRPPP
Ddetail ted	NTTONOOO
Ddetail thy	WIPPPPPP
Ddetail tra	]LKOPOOO
Ddetail ved	QRVPHPPP
Ddetail ver	_IKPOPPP
Ddetail wed	SRLPPPPP
Ddetail xed	WNOPLPPP
Ddetail zed	UNOPOPPP
Ddetail zen	KUQOQOPP
Ddetail() ain	LPVOPOOO
Ddetail() caf	MQPOTOOO
Ddetail() der	WMNPPOPP
Ddetail() eal	NSROPOOO
Ddetail() eet	VOUOJOOO
Ddetail(- can	OVLPPPPP
Ddetail(- ded	OOUPNPPP
Ddetail(- ein	OROPRPPP
Ddetail(- hed	QUQPKOPP
Ddetail(- ian	PVJPPPPP
Ddetail(- iry	PNLPWPPP
Ddetail(- led	PUPONOOO
Ddetail(- ned	PSQPMPPP
Ddetail(- oft	NOVPNPPP
Ddetail(- ped	ONSPQPPP
Ddetail(- spy	OJVQPPPP
Ddetail-- ced	PPLPVOPP
Denergy rgy	OLNNMQUT
Dfigure ure	YOONQMNN
Dfood() aat	SQOPMPPP
Dfood() aco	RMMPUPPP
Dfood() ady	UKPPPPPP
Dfood() agu	PMNPVPPP
Dfood() ait	MVOPMPPP
Dfood() aji	NKQPWPPP
Dfood() aju	UNMPPPPP
Dfood() ake	QQLNUPPP
Dfood() aki	JSTPPPPP
Dfood() ale	PPSPOPPP
Dfood() alt	UNLQPPPP
Dfood() ame	OTOPOPPP
Dfood() ami	LWQPLPPP
Dfood() ang	MRUPMPPP
Dfood() ano	MXPPLPPP
Dfood() apa	RJSPPPPP
Dfood() ari	M[OPJPPP
Dfood() aro	NMUPPPPP
Dfood() ash	PTMPPPPP
Dfood() asi	QWLPLPPP
Dfood() ass	KUTPLPPP
Dfood() ato	QKSOSPPP
Dfood() ava	KPRPSPPP
Dfood() avy	RNMPSPPP
Dfood() aya	MSQPOPPP
Dfood() bap	PXNPJPPP
Dfood() bar	PTMPOPPP
Dfood() bba	WJOPPPPP
Dfood() bby	UKPPPPPP
Dfood() bel	OTOPNPPP
Dfood() ble	PIQOXPPP
Dfood() bun	QKRPSPPP
Dfood() bzi	QJNPVPPP
Dfood() cab	WLMPPPPP
Dfood() can	OUMPOPPP
Dfood() cao	PLVPOPPP
Dfood() cha	NVPONPPP
Dfood() chy	TQLPPPPP
Dfood() coa	SJTPPPPP
Dfood() cob	UMOPPPPP
Dfood() dal	QYPPGPPP
Dfood() dil	PUNPNPPP
Dfood() dip	UKMPSPPP
Dfood() eam	RJQQTPPP
Dfood() eat	NOUPOPPP
Dfood() eef	OMTPRPPP
Dfood() eek	OLSPRPPP
Dfood() egg	QMUPPOOO
Dfood() egi	PVKPPPPP
Dfood() eno	NLSSQPPP
Dfood() eok	OOUPMPPP
Dfood() eon	RKTPOPPP
Dfood() erb	RIRPSPPP
Dfood() ere	OLSPRPPP
Dfood() ero	MRTPMPPP
Dfood() ese	QMNQTPOP
Dfood() fee	TSSNIPPP
Dfood() fin	PQMPSPPP
Dfood() fta	PLUPPPPP
Dfood() gee	OMQOTPPP
Dfood() gim	OYNPJPPP
Dfood() guk	MUNPPPPP
Dfood() gur	OYQPHPPP
Dfood() gus	NYNPLPPP
Dfood() haa	NUMPPPPP
Dfood() han	PVLPNPPP
Dfood() hee	OSUPIPPP
Dfood() her	YJMPPPPP
Dfood() hia	RTPPKPPP
Dfood() hio	NRUPLPPP
Dfood() ian	KPPOUPPP
Dfood() ice	RRLQROOO
Dfood() ich	QQLOTPPP
Dfood() ige	OVPPLPPP
Dfood() iki	N]MPIPPP
Dfood() ila	QOUOMPPP
Dfood() ilo	NPUPMPPP
Dfood() ine	[MJOPPPP
Dfood() ing	XHMPUPOP
Dfood() ini	MRTOOPPP
Dfood() ino	JTQPQPPP
Dfood() ion	RGTSRPPP
Dfood() ire	PLTPPPPP
Dfood() iru	PWNPKPPP
Dfood() ish	VJROOPPP
Dfood() ite	NZPPIPPP
Dfood() jin	OWMPMPPP
Dfood() ket	ONVPMPPP
Dfood() kko	MVNPNPPP
Dfood() kon	PLTPPPPP
Dfood() kra	PRSPKPPP
Dfood() lad	NQJNXPPP
Dfood() law	OVJPRPPP
Dfood() lbi	SSKPPPPP
Dfood() leh	OWNPMPPP
Dfood() lic	QNSOOPPP
Dfood() lka	NWLOPPPP
Dfood() lla	KOUPQPPP
Dfood() loo	PLTPQPPP
Dfood() low	MRSRMPPP
Dfood() mbu	OLQPTPPP
Dfood() mel	PKYPMPPP
Dfood() men	SKRPQPPP
Dfood() mus	MWOPNPPP
Dfood() ndi	PWJPNPPP
Dfood() ndy	UJOPSPPP
Dfood() neh	PULPOPPP
Dfood() ney	PYMPLPPP
Dfood() nko	MLZPMPPP
Dfood() noa	NUQOMPPP
Dfood() nta	NZKPMPPP
Dfood() nty	WLMPPPPP
Dfood() nut	RNSPOOOO
Dfood() oat	OJXPPPPP
Dfood() oda	QJROTPPP
Dfood() off	KRTPOPPP
Dfood() ofu	PMTPQPPP
Dfood() ogi	NUPPNPPP
Dfood() oil	QLOQTPPP
Dfood() oja	PKPPUPPP
Dfood() oki	POTPMPPP
Dfood() oky	TPKNSPPP
Dfood() ole	LVPPPPPP
Dfood() oli	L[NPKPPP
Dfood() oll	VIMPTPPP
Dfood() ona	PURPIPPP
Dfood() oni	NITOVPPP
Dfood() ori	NYPPJPPP
Dfood() ork	MMWPPPPP
Dfood() oro	VMPPNPPP
Dfood() ort	SNOPPPPP
Dfood() oth	OLPRSPPP
Dfood() oup	ULLQTPPP
Dfood() ous	NUOPNPPP
Dfood() owl	ULOPPPPP
Dfood() own	RVKNPPPP
Dfood() pan	NLRPTPPP
Dfood() pat	PXNPJPPP
Dfood() peh	NNUPOPPP
Dfood() per	VLOPPPPP
Dfood() pie	TLMPTPPP
Dfood() rak	TLPPPPPP
Dfood() ran	PVMPMPPP
Dfood() rel	OOVPLPPP
Dfood() rew	PLPPUPPP
Dfood() rib	SJTPPPPP
Dfood() ric	QNUPLPPP
Dfood() rim	PWIPPPPP
Dfood() rin	OTUPIPPP
Dfood() rma	RKOPUPPP
Dfood() rry	TPPOOOOO
Dfood() rum	QMSPOPPP
Dfood() sam	PQTPLPPP
Dfood() san	QQQPOPPP
Dfood() sar	SJNPVPPP
Dfood() sev	OQRRLPPP
Dfood() shi	OTMPPPPP
Dfood() shu	LPVPNPPP
Dfood() sin	OMQPTPPP
Dfood() sli	LRQPQPPP
Dfood() soy	ONUPNPPP
Dfood() sso	NOTPOPPP
Dfood() sta	RLQORPPP
Dfood() sty	VIOPRPPP
Dfood() sub	QJRPTPPP
Dfood() tah	OTNPPPPP
Dfood() tea	UMMORPPP
Dfood() ter	TNPOQOOO
Dfood() tha	NSPPOPPP
Dfood() thy	MPOPTPPP
Dfood() ton	OFURTPPP
Dfood() tou	PXMPKPPP
Dfood() tro	LNPSSPPP
Dfood() try	OMPOVPPP
Dfood() tsu	TNLPRPPP
Dfood() tte	MQKPXPOP
Dfood() tti	LSRPQPPP
Dfood() tto	GZQPOPPP
Dfood() tty	TNJPTPPP
Dfood() uck	RNLQSPPP
Dfood() ugi	PULPPPPP
Dfood() uit	QMQNSPPP
Dfood() uji	NUOPNPPP
Dfood() uma	OVMPNPPP
Dfood() ume	OKWPOPPP
Dfood() umi	LTROOPPP
Dfood() upe	OUNPNPPP
Dfood() urg	SNKPSPPP
Dfood() uyu	PVJPPPPP
Dfood() wal	NVNPNPPP
Dfood() yam	NKSPUPPP
Dfood() \u51bb\u67e0\u8336	PVMPMPPP
Dfood() \u5364\u86cb	PTNPNPPP
Dfood() \u5495\u565c\u8089	POUPLPPP
Dfood() \u5634\u8fb9\u8089	PTNPMPPP
Dfood() \u5927\u9984\u9968	PKPPUPPP
Dfood() \u5c0f\u7c73\u7ca5	PVOPLPPP
Dfood() \u5c0f\u9f99\u867e	WKPPMPPP
Dfood() \u62cc\u996d	PUPPLPPP
Dfood() \u6930\u679c	PTMPOPPP
Dfood() \u70eb\u9752\u83dc	PVLPNPPP
Dfood() \u73cd\u73e0	PTLPPPPP
Dfood() \u86cb\u82b1\u6c64	PWPPIPPP
Dfood() \u9e21\u7ffc	PQSPLPPP
Dfood(- 196	PLMTSPPP
Dfood(- 2	PKUPPPPP
Dfood(- 5	VKOPPPPP
Dfood(- ala	OVRPIPPP
Dfood(- alf	TLPPPPPP
Dfood(- all	MYNPMPPP
Dfood(- ana	WKNPPPPP
Dfood(- ara	OVLPOPPP
Dfood(- ari	PWNPKPPP
Dfood(- ate	NSQPNPPP
Dfood(- ato	NMSOTOOO
Dfood(- ber	OPLPUPPP
Dfood(- ble	LTLPUPPP
Dfood(- chi	RULPMPPP
Dfood(- con	VNLPPPPP
Dfood(- dle	PNNPTPPP
Dfood(- dog	PLOPUPPP
Dfood(- ead	UPMPOPPP
Dfood(- eal	OSMPRPPP
Dfood(- eek	NWQPKPPP
Dfood(- egg	OKQPWOPP
Dfood(- era	OXKPNPPP
Dfood(- ese	MUMQRPPP
Dfood(- fee	OULPPPPP
Dfood(- hai	PMTPPPPP
Dfood(- hip	NXKPOPPP
Dfood(- hum	PTPPMPPP
Dfood(- ice	PISOUOPP
Dfood(- ilk	QGRPWPPP
Dfood(- ime	PUOPMPPP
Dfood(- imp	OXNPLPPP
Dfood(- ine	OSORNPPP
Dfood(- int	PUQPKPPP
Dfood(- ish	NRPPPPPP
Dfood(- iso	OTPPMPPP
Dfood(- ked	PLNPVPPP
Dfood(- ken	MTPOROOO
Dfood(- ket	OLPPUPPP
Dfood(- lap	PLTPPPPP
Dfood(- ldo	NLRPSPPP
Dfood(- loe	PULPPPPP
Dfood(- loo	OXLPLPPP
Dfood(- lur	PTOPNPPP
Dfood(- mau	PSMPPPPP
Dfood(- mus	PMOPTPPP
Dfood(- nap	TKRPPPPP
Dfood(- ndi	OVMPMPPP
Dfood(- ney	RMMPTPPP
Dfood(- noa	ONOPTPPP
Dfood(- ock	PKWPNPPP
Dfood(- ong	RQRPLPPP
Dfood(- oom	QMOPTPPP
Dfood(- opi	PUMPNPPP
Dfood(- our	OJPUSPPP
Dfood(- ous	PJTPSPPP
Dfood(- out	PTOPMPPP
Dfood(- pea	SHRPTPPP
Dfood(- per	NTOPOPPP
Dfood(- rab	OQMPSPPP
Dfood(- ran	OWMPMPPP
Dfood(- rry	NOWQLPPP
Dfood(- rye	PVOPKPPP
Dfood(- sam	PTPPLPPP
Dfood(- sea	OKOPWPPP
Dfood(- shy	PTMPPPPP
Dfood(- tea	MUNPPPPP
Dfood(- teh	PTMPOPPP
Dfood(- ten	OKSPRPPP
Dfood(- ter	OPTPNPPP
Dfood(- tus	PNTPOPPP
Dfood(- uck	OLUPPPPP
Dfood(- uff	PLVPOPPP
Dfood(- una	NQUPNPPP
Dfood(- ura	UHSPPPPP
Dfood(- urt	PGUPTPPP
Dfood(- wan	PVMPMPPP
Dfood(- wer	OTLPRPPP
Dfood(- zi	VLOPOPPP
Dfood-) alf	POMPUPPP
Dfood-) ang	PNLPWPPP
Dfood-) ast	PROOQOOO
Dfood-) ato	QTMPOPPP
Dfood-) bal	PVPPJPPP
Dfood-) ble	PSTPJPPP
Dfood-) box	VOPPLPPP
Dfood-) cob	ONOPUPPP
Dfood-) dal	OLLPYPPP
Dfood-) dle	OQVPLPPP
Dfood-) dry	POYPHPPP
Dfood-) ebi	PTPPLPPP
Dfood-) een	PTTPHPPP
Dfood-) egg	QULPPPPP
Dfood-) ice	OWQOKOOO
Dfood-) ilk	OTPOOOOO
Dfood-) ing	OKKP\\PPP
Dfood-) lad	NRVPKPPP
Dfood-) lla	OOLPWPPP
Dfood-) lly	PNMPVPPP
Dfood-) ms	OONPUPPP
Dfood-) ned	RNVPIPPP
Dfood-) ofu	POJPWPPP
Dfood-) owl	RNKPWOPP
Dfood-) pea	POMPVPPP
Dfood-) pok	POKPVPPP
Dfood-) reo	PPTPLPPP
Dfood-) rry	QMNPVPPP
Dfood-) tea	PWOPKPPP
Dfood-) yam	PKOPVPPP
Dfood-- ant	ONMPWPPP
Dfood-- una	PURPJPPP
Dfood-- yam	PXPPHPPP
Dfood1 ack	WOOPNPOP
Dfood1 ady	NWOPNPPP
Dfood1 are	NMVPOPPP
Dfood1 ase	UPLPQPPP
Dfood1 ate	OOTPPPPP
Dfood1 azy	MQUPMPPP
Dfood1 ced	TPPPLPPP
Dfood1 eck	KOOPWPPP
Dfood1 eep	SLPPRPPP
Dfood1 ely	WPNPLPPP
Dfood1 ght	VMOPOPPP
Dfood1 ide	MPUPOPPP
Dfood1 igh	OOOPUOPP
Dfood1 ilt	UOOPMPPP
Dfood1 ine	WNOPNOPP
Dfood1 ing	SNOORPOO
Dfood1 int	WLOPOPPP
Dfood1 ken	KRUPNPPP
Dfood1 ket	MPPPTPPP
Dfood1 key	OPTPMPPP
Dfood1 lat	OOVPMPPP
Dfood1 led	UPOPLPPP
Dfood1 lly	JOOPXPPP
Dfood1 low	XPMPLPPP
Dfood1 lue	MSTONPPP
Dfood1 mix	OOOPTPPP
Dfood1 oat	WMNPMPPP
Dfood1 one	NNSSNPPP
Dfood1 ool	VLPPOPPP
Dfood1 oot	IRQPUPPP
Dfood1 per	VKPPPPPP
Dfood1 ree	OLNOXPOP
Dfood1 saw	VMPPNPPP
Dfood1 sed	LOOPVPPP
Dfood1 set	POOPUPOP
Dfood1 sun	VLRONOOO
Dfood1 tor	LTPPPPPP
Dfood1 une	LXOPNPPP
Dfood2 ach	TPPPLPPP
Dfood2 ade	LXOPNPPP
Dfood2 ail	VNTPIOPP
Dfood2 ake	PNOOTPPP
Dfood2 ank	SNMPQPPP
Dfood2 ant	ONUPNPPP
Dfood2 arb	NTPPOPPP
Dfood2 ard	MRUQLPPP
Dfood2 art	WKOOPPPP
Dfood2 ast	LNTPROPP
Dfood2 ate	UMOPOPPP
Dfood2 ath	YOMPLPPP
Dfood2 aut	LYQPLPPP
Dfood2 bon	RMNPTPPP
Dfood2 boo	ORRPMPPP
Dfood2 con	VPOPKPPP
Dfood2 dai	VOOPLPPP
Dfood2 der	NPPPTPPP
Dfood2 ead	JWPPQPPP
Dfood2 eal	GVUPNPPP
Dfood2 eat	JOPOZOOO
Dfood2 eel	LOWPOPPP
Dfood2 eer	LSOPSPPP
Dfood2 ent	VOLPOPPP
Dfood2 eon	NONPUPPP
Dfood2 erd	NNWPNPPP
Dfood2 est	RPNPQPPP
Dfood2 fer	MSQPPPPP
Dfood2 ged	KUNPTPPP
Dfood2 gel	JWPPPPPP
Dfood2 ger	MTOPOPPP
Dfood2 her	WMOPMPPP
Dfood2 hiz	MPUPNPPP
Dfood2 hum	LOTROPPP
Dfood2 igh	JPWOQOOP
Dfood2 ike	OPTPMPPP
Dfood2 ilk	KXRPLPPP
Dfood2 ing	]JMPMPPP
Dfood2 ion	JVNPRPPP
Dfood2 ish	JYPPNPPP
Dfood2 ium	QOKPVPPP
Dfood2 ked	VRNPJPPP
Dfood2 ket	QLNPVPPP
Dfood2 kin	VPOPMPPP
Dfood2 kle	NWNPNPPP
Dfood2 led	NTQPMPPP
Dfood2 let	OMLPXPPP
Dfood2 med	KTNPTPPP
Dfood2 nce	MTPPPPPP
Dfood2 nch	LSMPTPPP
Dfood2 nel	LNSPSPPP
Dfood2 ney	MPWPLPPP
Dfood2 nge	PMVPNPPP
Dfood2 nip	QKUPPPPP
Dfood2 nse	VKPPPPPP
Dfood2 nut	KTSPPPPP
Dfood2 oke	LRSPOPPP
Dfood2 ole	PMOPUPPP
Dfood2 oll	KUPPPPPP
Dfood2 ool	ZJNPNPPP
Dfood2 ort	UOPPMPPP
Dfood2 ost	JVOPQPPP
Dfood2 oud	ULOPPPPP
Dfood2 pig	KQTROPPP
Dfood2 pus	PORPNPPP
Dfood2 ray	SLOPSPPP
Dfood2 red	^OMPGPPP
Dfood2 ree	NNMPWPPP
Dfood2 rnt	TQMPNPPP
Dfood2 son	IUSPPPPP
Dfood2 ste	NOLPXPPP
Dfood2 tar	MMQQTPPP
Dfood2 tch	QQSPKPPP
Dfood2 ted	WKSPMPPP
Dfood2 tel	UKPPPPPP
Dfood2 ter	SNLOUOPP
Dfood2 tir	WPNPLPPP
Dfood2 tle	QQMPSPPP
Dfood2 ton	VNMPOPPP
Dfood2 tty	UKPPQPPP
Dfood2 uby	VNOPNPPP
Dfood2 umb	NOPNTPPP
Dfood2 ump	MNWPPPPP
Dfood2 ure	LOMPXPPP
Dfood2 ust	MOOUQPPP
Dfood2 yer	ZOMPLPPP
Dfood3 abe	OONPUPPP
Dfood3 ade	KQMPXPPP
Dfood3 aga	OSSPLPPP
Dfood3 ago	MOYRJPPP
Dfood3 ake	OPNPSPPP
Dfood3 aki	MUNPRPPP
Dfood3 ako	OUPPMPPP
Dfood3 ala	MMUPRPPP
Dfood3 ana	KOSPTPPP
Dfood3 ank	NONPUPPP
Dfood3 ara	RLSPOPPP
Dfood3 are	MUQPNPPP
Dfood3 ari	ROLPTPPP
Dfood3 ata	NVRPJPPP
Dfood3 b	XJOPPPPP
Dfood3 bim	OPNPTPPP
Dfood3 boy	VLPPNPPP
Dfood3 can	SLTPNPPP
Dfood3 cat	LSUPLPPP
Dfood3 chi	PQUPJPPP
Dfood3 d	WLNPOPPP
Dfood3 dan	MOWPOPPP
Dfood3 day	YLMPNPPP
Dfood3 del	NPMPTPPP
Dfood3 din	KTOPRPPP
Dfood3 dr	WIPPPPPP
Dfood3 eek	KMXPQPPP
Dfood3 eep	OWMPMPPP
Dfood3 egi	LPUPNPPP
Dfood3 eme	OKQPVPPP
Dfood3 emi	MORPSPPP
Dfood3 era	VOLPPPPP
Dfood3 f	VLOPPPPP
Dfood3 fal	POUPLPPP
Dfood3 gia	UPNPNPPP
Dfood3 hee	POMPTPPP
Dfood3 hio	NSSPLPPP
Dfood3 hoi	NUNPOPPP
Dfood3 iao	VMNPOPPP
Dfood3 ict	VKOPOPPP
Dfood3 ind	MSSPNPPP
Dfood3 ing	OMLPXPPP
Dfood3 ise	NVNRMPPP
Dfood3 ish	HSWPPPPP
Dfood3 ite	NZMPKPPP
Dfood3 ito	NOVQLPPP
Dfood3 jo	UPMPOPPP
Dfood3 kat	XNLPNPPP
Dfood3 kon	OOXPKPPP
Dfood3 kum	MSTPMPPP
Dfood3 lce	OOLPVPPP
Dfood3 lim	TLPPPPPP
Dfood3 lla	ORTOMOOO
Dfood3 lle	LYNPNPPP
Dfood3 llo	NMUPPPPP
Dfood3 lou	PPMPSPPP
Dfood3 m	\\NMPJPPP
Dfood3 mei	XNMPNPPP
Dfood3 mme	NWNPMPPP
Dfood3 mon	TLPPPPPP
Dfood3 mr	VKPPPPPP
Dfood3 mrs	WKOPPPPP
Dfood3 nna	UNMPPPPP
Dfood3 nog	JVPPPPPP
Dfood3 nos	VMOPOPPP
Dfood3 nse	UKPPPPPP
Dfood3 oco	VKMPTOPP
Dfood3 oji	POVPLPPP
Dfood3 one	LNQPVPPP
Dfood3 ong	SNRPOPPP
Dfood3 ous	OOUPNPPP
Dfood3 p	VLOPQPPP
Dfood3 rah	PPLPTPPP
Dfood3 ram	TPOPMPPP
Dfood3 ret	MRSPNPPP
Dfood3 ron	ONUPNPPP
Dfood3 rte	ONTPOPPP
Dfood3 rto	NPNPUPPP
Dfood3 san	UMMPQPPP
Dfood3 sar	RLTPMPPP
Dfood3 set	JURPOPPP
Dfood3 shi	PPMPTPPP
Dfood3 sin	OONPTPPP
Dfood3 ssy	UPMPNPPP
Dfood3 st	UMNPRPPP
Dfood3 su	LVNPPPPP
Dfood3 t	WLNPPPPP
Dfood3 til	TNPPNPPP
Dfood3 tit	PVPPKPPP
Dfood3 tra	ONLPXPPP
Dfood3 uni	VLNPPPPP
Dfood3 wth	VNOPNPPP
Dmeasure all	LOOOKSUS
Dmeasure ash	PSOPLSOP
Dmeasure ass	OROOLTPQ
Dmeasure ate	PPOOUONQ
Dmeasure bag	QNNOKUTO
Dmeasure bar	PTOPWKKP
Dmeasure bed	XOOPONMO
Dmeasure big	TNOPOKUP
Dmeasure bit	VNNRPPLO
Dmeasure ble	VNPPPMPO
Dmeasure box	OQOPSRLO
Dmeasure can	TMOPOQQO
Dmeasure cup	ONOOTROP
Dmeasure der	YOOPNLMQ
Dmeasure eaf	QTSOQNLO
Dmeasure ear	POOOSTLO
Dmeasure ful	NNOPKXRP
Dmeasure hin	SRUPQJMO
Dmeasure hot	QOOPWNMO
Dmeasure ice	JMOPTSTO
Dmeasure ick	SRTOQKLO
Dmeasure ide	XNQONNMP
Dmeasure ini	KTVPJOSO
Dmeasure iny	VONPMPPP
Dmeasure ion	LOPPPQTP
Dmeasure ium	NPRPMRSO
Dmeasure l	VNOPLPSO
Dmeasure lar	MRVPKMSP
Dmeasure let	LQTPSOMP
Dmeasure mbo	NSSPQKOP
Dmeasure nch	OQNPNOWO
Dmeasure nde	MNOPMUUO
Dmeasure ner	VNOPKUNO
Dmeasure nti	NMPPNTSP
Dmeasure oaf	OPPPVOMP
Dmeasure ole	PRSPQKQO
Dmeasure oon	OONPMWQO
Dmeasure oop	MONPPSTP
Dmeasure ove	MPWPNOOP
Dmeasure ped	XPOPMPLP
Dmeasure pot	PNNPURNO
Dmeasure rge	KSPPLPSS
Dmeasure rip	RONOTPOO
Dmeasure rop	QPOPUOMP
Dmeasure tin	PNPPMTRP
Dmeasure tle	WNNPMQPO
Dmeasure ube	VOOOSNLO
Dmeasure uch	ROOPVNLP
Dmeasure unk	TPOPSNNP
Dmeasure vel	TOUPOMMP
Dmeasure() dge	OSOORRNO
Dmeasure() kle	MTTONQNO
Dmeasure() owl	OMNORRRQ
Dmeasure() wer	UPPPLPPP
Dmeasure(- cup	LXOPOOPP
Dmeasure(- ini	OSLPTOOP
Dmeasure(- ole	NQSOPPOO
Dmeasure(- pot	NTPPOPPP
Dmilk() oat	NUOPQOOP
Dmilk(- oat	NTQOQOOO
Dmilk-) ilk	OMOPVOOP
Dseller amy	VLPPOPPP
Dseller ndi	LVPPOPPP
Dseller ndy	SMPPPPPP
Dseller tco	VKPPPPPP
Dseller tle	NLSPSPPP
Dseller() eme	NTPPPPPP
Dseller(- ood	UJPPQPPP
Dunknown1 aid	VOPPMPPP
Dunknown1 awn	KVPPPPPP
Dunknown1 ent	LNPPXPPP
Dunknown1 ess	MSPPPPPP
Dunknown1 ide	ZOOPJPPP
Dunknown1 ing	[MOOKOOO
Dunknown1 ion	ISPPTPPP
Dunknown1 no	UPQONOOO
Dunknown1 old	WOOPMPPP
Dunknown1 oss	UPPPLPPP
Dunknown1 per	LUPPPPPP
Dunknown1 ual	WKPPPPPP
Dunknown1 ute	TPPPMPPP
Dunknown2 ack	LPOPTPPP
Dunknown2 ale	KPUPPPPP
Dunknown2 bob	KRPPRPPP
Dunknown2 bra	KUPPPPPP
Dunknown2 cox	KRSPPPPP
Dunknown2 ded	YNNPLPPP
Dunknown2 der	VLPPOPPP
Dunknown2 dle	XMOPLPPP
Dunknown2 eat	UOSPJPPP
Dunknown2 ent	YOMPMPPP
Dunknown2 ged	MSQPOPPP
Dunknown2 ght	WOOPLPPP
Dunknown2 hed	YNNPLPPP
Dunknown2 ial	LUPPPPPP
Dunknown2 igh	LPPPTPPP
Dunknown2 ill	SOPOPPPP
Dunknown2 ing	XPPOLOOO
Dunknown2 iny	VMNPOPPP
Dunknown2 ity	KVPPPPPP
Dunknown2 ked	QQRPLPPP
Dunknown2 key	NOOPUPPP
Dunknown2 led	XNMPOOOP
Dunknown2 let	LPPPUPPP
Dunknown2 lly	LVOPOPPP
Dunknown2 med	VPOPLPPP
Dunknown2 mel	JVPPPPPP
Dunknown2 nus	ZONPKPPP
Dunknown2 oly	MOUPPPPP
Dunknown2 ped	XOQOKOOO
Dunknown2 red	SPQONOOO
Dunknown2 sed	TORPLPPP
Dunknown2 sly	VNNPOPPP
Dunknown2 tly	NNUPPPPP
Dunknown2 urf	HSPPVPPP
Dunknown2 ver	LRTPNPPP
Dunknown2 zed	VPOPLPPP
Dunknown3 aca	NMVPPPPP
Dunknown3 adi	TROPKPPP
Dunknown3 ado	KPPPUPPP
Dunknown3 aka	YONPKPPP
Dunknown3 ale	ORMPSPPP
Dunknown3 ama	JTSPOPPP
Dunknown3 ana	OTOPPPPP
Dunknown3 and	MLXPPPPP
Dunknown3 ang	MNWOPPPP
Dunknown3 app	SNPPPPPP
Dunknown3 ara	JVPPOPPP
Dunknown3 ase	KNOPXPPP
Dunknown3 ast	WKPPNPPP
Dunknown3 ata	KTNPSPPP
Dunknown3 ate	ULQPNPPP
Dunknown3 aut	MMYPOPPP
Dunknown3 ave	VNOPNPPP
Dunknown3 aya	VMOPNPPP
Dunknown3 bed	VPOPLPPP
Dunknown3 bja	NMUPOPPP
Dunknown3 bp	SMPPPPPP
Dunknown3 cai	JWPPOPPP
Dunknown3 cep	TLPPPPPP
Dunknown3 chi	IYPPOPPP
Dunknown3 cik	MWOPMPPP
Dunknown3 dgy	ULPPPPPP
Dunknown3 dnt	]KMOLPPP
Dunknown3 duk	LTPPPPPP
Dunknown3 eld	VOOPLPPP
Dunknown3 ell	UPNPOPOP
Dunknown3 ent	ULOPPPPP
Dunknown3 ess	XJOPOPPP
Dunknown3 fel	IYPPOPPP
Dunknown3 frm	VOMPNPPP
Dunknown3 ful	WIPPPPPP
Dunknown3 gan	LPPPTPPP
Dunknown3 gen	LVPPOPPP
Dunknown3 gly	ULPPOPPP
Dunknown3 han	ITPPSPPP
Dunknown3 hen	MOOPUPPP
Dunknown3 hur	UKPPPPPP
Dunknown3 ibe	NOLPWPPP
Dunknown3 ica	JUQPPPPP
Dunknown3 ich	HTPPTPPP
Dunknown3 ido	KXNPPPPP
Dunknown3 ie	VNOPNPPP
Dunknown3 imo	LTRPOPPP
Dunknown3 ine	VMNPPPPP
Dunknown3 ing	XONPMPPP
Dunknown3 ino	KUPPQPPP
Dunknown3 int	LUPPPPPP
Dunknown3 ise	NUQPMPPP
Dunknown3 iso	JUSPOPPP
Dunknown3 ita	JUPPRPPP
Dunknown3 ito	HYPPOPPP
Dunknown3 kan	UKPPPPPP
Dunknown3 kin	UKPPPPPP
Dunknown3 kit	PNOPTPPP
Dunknown3 med	ULOPPPPP
Dunknown3 men	LUQPNPPP
Dunknown3 moy	OUOPMPPP
Dunknown3 nah	VLNPPPPP
Dunknown3 ncl	WNOPLPPP
Dunknown3 nd	TNOPNPPP
Dunknown3 ndo	OUMPOPPP
Dunknown3 ned	QNSPNPPP
Dunknown3 nma	MOUPOPPP
Dunknown3 nt	UOMPOPPP
Dunknown3 ofu	KVPPOPPP
Dunknown3 oko	NOUPOPPP
Dunknown3 ole	KPVPPPPP
Dunknown3 oli	SSKPPPPP
Dunknown3 ong	MUNPQPPP
Dunknown3 ory	WIPPPPPP
Dunknown3 osa	MVPPOOPP
Dunknown3 oux	LPTPPPPP
Dunknown3 owy	XJOPPPPP
Dunknown3 pms	VLPPNPPP
Dunknown3 pot	LTPPPPPP
Dunknown3 ppa	WJOPPPPP
Dunknown3 rba	JSSPPPPP
Dunknown3 rby	ULPPPPPP
Dunknown3 rof	TLPPPPPP
Dunknown3 rs	UKPPPPPP
Dunknown3 s	VMPPNPPP
Dunknown3 shi	KTTPNPPP
Dunknown3 sir	NQTPMPPP
Dunknown3 tel	MTSPMPPP
Dunknown3 ten	NMWPNPPP
Dunknown3 tik	KRPPTPPP
Dunknown3 ton	UMNPPPPP
Dunknown3 top	XKOPNPPP
Dunknown3 uke	JYOPNPPP
Dunknown3 ula	ULPPPPPP
Dunknown3 ver	ULPPPPPP
Dunknown3 wfh	VNNPMPPP
Dunknown3 wiv	UNOPNPPP
Dunknown3 y	VPLPNPPP
Dunknown3 zme	NTOPOPPP
Dunknown3 \u3083\u3063\u305f	UOPPLPPP
Dunknown3 \u4e1d	NPMPUPPP
Dunknown3 \u4e8b\u7ed9	VKOPPPPP
Dunknown3 \u5473	NOKPXPPP
Dunknown3 \u5473\u589e	MTPPPPPP
Dunknown3 \u591c	VJPPPPPP
Dunknown3 \u5947\u4e9a\u7c7d	NOVPMPPP
Dunknown3 \u5976	KPOSSPPP
Dunknown3 \u5988\u5988	UKPPPPPP
Dunknown3 \u663c	UKPPPPPP
Dunknown3 \u6c14\u597d\u51b7	TOPPMPPP
Dunknown3 \u751c	MUOPOPPP
Dunknown3 \u7c89	MOPPTPPP
Dunknown3 \u7f8e\u4e43\u6ecb	LPPTPPPP
Dunknown3 \u8150\u76ae	OPUPMPPP
Dunknown3 \u8584\u8106	LPSSNPPP
Dunknown3 \u8d70	UOOPMPPP
Dunknown3 \u8d70\u8471	LOOWNPPP
Dunknown3 \u91cc	XOMPLPPP
Dunknown3 \u98df\u5497	VNOPMPPP
Dunknown3 \u997c	NTOPPPPP
Dunknown3 \u9985	VONPMPPP
Dunknown3 \u9999	MPPTPPPP
Dunknown3 \u9ed1	LTPPPPPP
Dunknown3 \ub9db	MOMPWPPP
Dunknown3 \uc57c\uc2dd	SMPPPPPP
E #0,0005	WNOPNOOP
E #0.002	YNOONOOO
E #0.003	XMOPOOOP
E #0.004	WNPPMOOP
E #0.03	WMPPOOOP
E #0.04	VMPPONPP
E #0/001	cFOOOMNO
E #0/002	UPPPNNPP
E #01	TMOONOSP
E #01size	MNOPNSVP
E #02size	OMOPNSTP
E #exactg	QNOOOLWQ
E #exactlb	VPPPOONO
E #exactmg	VPPPPKOP
E #exactml	NOOOOTRP
E #exactoz	NOOPNUQO
E #unitbox	OOPPPOUN
E #unitfinger	OUPPRJPP
E #unitladle	PPPPPLTP
E #unitplate	NNPPPNXN
E #unitpot	PTPPPKOR
E #unitpump	PTUPPKMP
E #unitshot	ORXPPNJO
E #w0half	RPQOQKUL
E #w0shared	LONPOUH[
E #w0sizehalf	MMOPOSVO
E #w0split	LOOPNVIZ
E #w0three	RROPPLUL
E #w1	SMOOOPTO
E #w1size	NOPPNSRP
E #w2a	NOPPOSQP
E #x1	OMOPMSVP
E #x2	MOOOMOVR
E #x3	OOOPMPVP
E 3%	UOPPLPPP
E 30%	RMUPLPPP
E 4.5%	UPMPNPPP
E 5	UKPPPPPP
E 50%	UKSPMPPP
E aam	SJOPTPPP
E across	UPPPLPPP
E after	SSOPKPPP
E air	JVQPNPPP
E aka	YONPKPPP
E americano	LWOPNPPP
E amul	KVPPPPPP
E angel	LPSPPPPP
E animal	MTTPLPPP
E anko	POUPMPPP
E applesauce	PTNPOPPP
E around	VOOPLPPP
E as	TOPPMPPP
E asparagus	NXNPLPPP
E at	_NMPGPOP
E ate	WMPPMPPP
E atop	TPPPMPPP
E aunitside	YPPPPJON
E aunitslice	LOPPPRTO
E aunitstick	VPPPPMON
E ayran	PUNPMPPP
E b	WJPPPPPP
E babybel	OTPPNPPP
E bag	PNOPMTSO
E bagel	PRLOTPPP
E baguette	PKQPUPPP
E bak	NMOPVPPP
E baked	UQJPQPPP
E bakery	UNKPQPPP
E bakewell	PPUPKPPP
E ball	QOOPTQMP
E balsamic	PSRPKPPP
E bamboo	MOXPMPPP
E bangkit	MOOPTPPP
E bar	RQOPWMKP
E bara	OLVPOPPP
E barista	KOVPPPPP
E based	MOOPUPPP
E batch	TNOPOPPP
E battered	KNWPPPPP
E beansprout	OSRPLPPP
E beef	NMRPUOPP
E been	IOUPSPPP
E beer	NTLPSPPP
E before	WOOPKPPP
E between	YPPPIPPP
E beverage	MPOPTPPP
E bfast	VLPPNPPP
E bhaat	PTRPKPPP
E bibim	OPNPTPPP
E bison	MSPPPPPP
E bite	UPOPTLMP
E bitter	RITPPPPP
E blood	RKROTPPP
E blue	LQSRNPPP
E blueberry	PQTPKPPP
E boat	VNOPNPPP
E bob	KSPPRPPP
E bodega	KUPPPPPP
E boil	MPPPTPPP
E bone	ETSSRPPP
E boost	KUOPQPPP
E bottle	MMNPPUTP
E bottom	SPPPNPPP
E bowl	PMMOTQQQ
E box	PPOPUPLO
E bp	SMPPPPPP
E brain	TLPPPPPP
E brand	JSPPSPPP
E brandy	TLRPNPPP
E bread	RMMQSPPP
E brew	PLOPUPPP
E brewed	\\KLPMPPP
E brickfield	UOPPLPPP
E brioch	NMPPUPPP
E broth	SNHNXPPP
E brunch	VMPPNPPP
E built	UOOPMPPP
E bulgogi	NRTPLPPP
E bulgur	OXNPKPPP
E bun	PKPQUPPP
E burdock	OPUPLPPP
E burger	QNKPVPPP
E burrito	RKPPTPPP
E butatama	LQTPOPPP
E buttered	OUOPNPPP
E buttermilk	MXNPMPPP
E by	UMOPOPPP
E cabbage	OQSPNPPP
E cacik	NVOPMPPP
E caffeine	VLOOPPPP
E cake	MPLPXPPP
E came	RPPPNPPP
E camel	JVPPPPPP
E candy	UJPPRPPP
E canned	NRUPLPPP
E cappuccino	MRRPOPPP
E carrot	ULTONOPP
E casserole	LNRPTPPP
E celestial	LUPPPPPP
E chana	MSNPRPPP
E charsiu	OTSPKPPP
E chawanmushi	PUMPNPPP
E chee	POMPUPPP
E cheese	NSUPLOOO
E cheong	NOMPVPPP
E chicken	NPNOWOOO
E chip	QMJPYPPP
E chipotle	OMSPRPPP
E chippy	LTPPPPPP
E chocolate	OPUPMPPP
E chundo	LUPPOPPP
E chunk	LPPPXPMP
E cilantro	MNRVMPPP
E classic	SLOPRPPP
E clementine	OWMPMPPP
E cloud	ULOPPPPP
E cloudy	LVOPPPPP
E club	JSOPTPPP
E coated	UOMPOPPP
E cob	UMOPOPPP
E cobra	KUPPPPPP
E cocktail	VKNPQPPP
E cocoa	SJTPOPPP
E cod	OOKPWPPP
E coke	PUMPNPPP
E cola	MOUPOPPP
E coleslaw	NYMPMPPP
E combo	FSPPXPPP
E compose	LTPPPPPP
E con	VPOPLPPP
E congee	PLPPTPPP
E cooked	TNRONOOP
E cooky	QMNNVPPP
E cool	UKQPOPPP
E cornbread	PRRPKPPP
E cortado	LSOPRPPP
E costco	ULPPPPPP
E couscous	OUOPMPPP
E cox	KRSPPPPP
E cracked	WMOPMPPP
E cracker	OHRPXPPP
E crackling	VNNPNPPP
E crayfish	LTSPMPPP
E creme	RLJPXPPP
E crepe	HTROSPPP
E crisp	TNNOTOOO
E crispy	GRMRXPPP
E crumb	PONNUPPP
E crunch	OMNPWPPP
E crunchy	MWNPPPPP
E crushed	NWMPNPPP
E crust	ROMPTOOO
E ctr	MSPPPPPP
E cu	KUPPPPPP
E cup	NPOOTQOP
E curry	OLLQXPPP
E cutting	VJPPPPPP
E dabba	WIPPPPPP
E dai	VOOPLPPP
E daikon	PLTPPPPP
E dal	ORRPNPPP
E danmuji	NVOPNPPP
E dark	MPQPRPPP
E day	MNSPRPPP
E deep	VJPPPPPP
E deli	NRMPSPPP
E diced	LTOPQPPP
E didnt	WOOPLPPP
E diet	RWOOJPPP
E diluted	UPRPIPPP
E dip	VINPTPPP
E dirty	NSPPOPPP
E dog	JOPPWPPP
E dosa	LSMPUPPP
E double	KPTPROPP
E drained	LNWPPPPP
E dressed	XMNPOPPP
E drink	NLONYPPP
E dripping	SPPPMPPP
E drop	POOPUOMP
E dry	NMYPMPPP
E duck	SNIQUPPP
E dumpling	RNKPUPPP
E durian	LOOPVPPP
E during	TPPPMPPP
E each	VNOPNPPP
E edam	PKUPPPPP
E edamame	NUMPPPPP
E edition	JPPPVPPP
E eel	KPUPPPPP
E eggnog	KUPPPPPP
E elevense	UKPPPPPP
E enchilada	RMMPTPPP
E energy	MMOOPOSU
E enrobed	XNOPLPPP
E extra	OOVPMPPP
E ezme	NTOPOPPP
E f	ULOPPPPP
E fage	PLTPQPPP
E farm	KSPPRPPP
E filled	UNNPPPOP
E fillet	MQOPWOMP
E first	WMPPMPPP
E fish	TKOPSPPP
E fishbowl	ULOPPPPP
E flake	PONPTPPP
E flaky	ULOPPPPP
E flavored	SMHOYPPP
E flaxseed	PUPPLPPP
E flour	PKQPUPPP
E fluffy	TMPPPPPP
E folded	UPOPMPPP
E for	\\LPPIPPP
E fortune	KVOPOPPP
E frappuccino	NMNPWPPP
E free	TJOPTPPP
E fresh	KQTPQPPP
E frijole	KPVPPPPP
E frittata	NMPPUPPP
E fritter	MQLPWPPP
E frm	VOMPNPPP
E from	fLLPCPPP
E frothy	TLPPPPPP
E fruit	TVMNLPPP
E fry	KPQPUPPP
E gao	JPUPPPPP
E garam	VMOPMPPP
E garden	KSQPQPPP
E gate	UMPPNPPP
E gelato	MOQPTPPP
E ghee	PSPQLPPP
E gim	PTQPLPPP
E gin	OPLPVPPP
E gingerbread	LTPPQPPP
E girl	RLPPRPPP
E gizzard	MRTPMPPP
E gnocchi	NKOPXPPP
E goji	POUPLPPP
E gomen	LUQPNPPP
E goreng	NNOPVPPP
E got	TNOPOPPP
E grande	MNPPMVRP
E gravy	TPKORPPP
E graze	LTPPPPPP
E green	QKQOWOOO
E grilled	QROPOPPP
E guava	MNNPWPPP
E gujju	LTPPPPPP
E had	XMOPMPPP
E half	UJPPRPPP
E halfsugar	JPYPMPPP
E handful	NOPPKVSP
E hangover	VPMPMPPP
E harmless	MSPPPPPP
E has	UOOPNPPP
E hazelnut	ORTPKPPP
E head	POOPXNLP
E heaped	XPOPMPLP
E hei	QSPPLPPP
E herb	QMSPOPPP
E hint	PWPPOKOP
E hoesik	UKPPPPPP
E hokkaido	LSPPQPPP
E home	OUPPLPPP
E homemade	XOPPJPPP
E honey	RQSPKPPP
E horseradish	PVOPLPPP
E hum	NPPSPPPP
E i	TOPPNPPP
E ice	SLMPUPPP
E iced	LQPTQOOP
E ie	VNOPNPPP
E incl	WNOPLPPP
E included	TPPPLPPP
E indian	UNLPQPPP
E innocent	LWPPNPPP
E inside	QUOPKPPP
E instead	VPPPKPPP
E intestine	NPVQKPPP
E isolate	ONTPPPPP
E italian	MRLPUPPP
E jacket	OKOPWPPP
E jalapeno	PKTPRPPP
E jalebi	OUOPLPPP
E jam	TOLMTPPP
E jeonju	KQSPPPPP
E jo	ULOPPPPP
E juice	SNJQVPPP
E jumbo	PTRPPKOP
E kadala	PUPPKPPP
E kala	OOWPKPPP
E kale	SRPPLPPP
E kaofu	KVPPOPPP
E karak	ULPPPPPP
E katsu	NNNPVPPP
E kaya	QOSPMPPP
E kebab	ULOPQPPP
E kenduri	UNOPNPPP
E kernel	MOSPQPPP
E key	OOTPNPPP
E khichdi	PLOPUPPP
E kin	VPOPMPPP
E kinako	OTPPMPPP
E king	MMRPUPPP
E kingfish	MOUPOPPP
E kofta	OLTPPPPP
E kokum	MSTPMPPP
E konbini	LTPPPPPP
E krispykreme	JXPPPPPP
E l	ONOPLSVP
E lard	KTORPPPP
E large	NTQPJPRR
E lasagna	ITNPUPPP
E latte	PPNPSPPP
E lavosh	OTOPNPPP
E layer	WONPLPPP
E layered	WOOPLPPP
E layover	TLPPPPPP
E leaf	STNORNLO
E leftover	ZINPPPPP
E lemon	TLSPNPPP
E lentil	LNSPSPPP
E less	KPXPMPPP
E level	SOVPOMMP
E life	ULOPPPPP
E lim	TLPPPPPP
E linguine	NMQPTPPP
E loaf	OPPPVOMP
E lol	SPPPMPPP
E london	LTPPPPPP
E long	MSQPOPPP
E lotus	OOUPMPPP
E lou	PPMPSPPP
E louisa	KUPPPPPP
E lowfat	NPTPMPPP
E lowsugar	KPWPNPPP
E lunch	ULOPRPPP
E lychee	OQVPKPPP
E m	WPNPLPPP
E machine	KTPPRPPP
E mackerel	OQTPLPPP
E mandarin	OUNPNPPP
E manner	KUPPPPPP
E marigold	KUPPPPPP
E marmite	PTPPLPPP
E marshmallow	MSRPOPPP
E masala	NPNPUPPP
E mashed	VSIPOPPP
E masin	OONPTPPP
E matcha	OKWPOPPP
E mate	KPPPVPPP
E meal	MLPPXPPP
E meatball	QLPPSPPP
E medium	MOUPKRSP
E mei	UPMPOPPP
E melted	SSNPLPPP
E melting	UNPPNPPP
E merah	PPLPUPPP
E microwave	JUPPQPPP
E microwaved	UOOPNPPP
E mike	OPTPMPPP
E mild	KOWPOPPP
E milo	PTOPMPPP
E mini	LTSPNOQO
E minus	XOOPKPPP
E mix	KPNPWPPP
E mixed	UONPQPPP
E mocha	ONMPVPPP
E mochi	QIRPVPPP
E momo	SLTPMPPP
E mon	TLPPPPPP
E moong	MRUPMPPP
E more	RLTPOPPP
E moriawase	KPOPVPPP
E mortadella	NUQPNPPP
E mr	UKPPPPPP
E mtr	NSPPOPPP
E muffin	OMNPVPPP
E mugful	ULPPPPPP
E munchy	TLPPPPPP
E muscat	NOVPMPPP
E mushroom	OPTPMPPP
E mustard	SSQPIPPP
E mutton	SMUPKPPP
E nana	JSSPOPPP
E nasi	NYMPMPPP
E natto	MUPPNPPP
E nd	TNOPNPPP
E near	UOOPMPPP
E nectarine	OVLPNPPP
E negi	LTQPOPPP
E nest	ZJNPNPPP
E nibble	UNPPPMPP
E nigiri	PMSPQPPP
E nip	TLPPPPPP
E no	WQPOMONO
E noodle	PLLQWPPP
E noryangjin	VPKPOPPP
E nos	WMOPOPPP
E nutella	LPUPOPPP
E oat	ONROUOOO
E oatmeal	LONPWPPP
E octopus	NPTPNPPP
E off	UOPPNPPP
E offal	POUPLPPP
E office	VLPPNPPP
E omelette	LSMPTPPP
E onion	ORQRLPPP
E order	WPOPNLNR
E original	MOOPUPPP
E oroshi	PPMPTPPP
E orzo	PJNPXPPP
E otah	OTMPPPPP
E other	MPPPSPPP
E out	UOPPLPPP
E over	SPSPKPPP
E p	TMOPQPPP
E pan	GUOPTPPP
E panini	PLOPUPPP
E papad	PSSPJPPP
E papaya	LWMPQPPP
E pasta	MNPPUPPP
E paste	NOLPXPPP
E pastry	QOJPUPPP
E patty	QOLPUPPP
E payday	UMOPOPPP
E pea	VKNPRPPP
E peach	RITPQPPP
E peanut	RLTPOOPP
E peel	KPORTPPP
E pepper	PRLPSPPP
E pepperoni	NOWPLPPP
E perilla	NRTPMPPP
E perinaise	MWOPMPPP
E petit	PVPPKPPP
E phulka	NVNOPPPP
E pickle	QVMRKPPP
E pickled	LOUPQPPP
E pie	RLKPWPPP
E pig	KTRRNPPP
E pillowy	VMOPOPPP
E pint	QNPPPUMP
E pizza	UGRPSPPP
E plain	LRWPLPPP
E plantain	PUPPKPPP
E plate	OPOOUONQ
E poached	ORRPMPPP
E pocket	MPOPTPPP
E pod	QKOPUPPP
E podded	NNTPPPPP
E point	WLOPOPPP
E pok	POKPVPPP
E polenta	OWNPMPPP
E pomegranate	OSRPLPPP
E pool	ULPPPPPP
E pop	SJNPUPPP
E popcorn	LTPPPPPP
E popper	NUNPNPPP
E popping	NPNPTPPP
E pork	ONOPTPPP
E port	TLPPPPPP
E portion	LOPPPQTP
E pot	OPOPWONO
E pouch	OOPPVQLP
E prof	TLPPPPPP
E protein	PKKP[PPP
E puff	MPNPVPPP
E pulao	TJOPSPPP
E puree	NNMPWPPP
E quartersugar	MPXPLPPP
E rabe	OPNPTPPP
E ragu	PNLPVPPP
E ramekin	UKPPPPPP
E rasam	PTQPKPPP
E rasher	XKOPOPPP
E ratatouille	LYNPNPPP
E raw	MQYPLOPP
E red	PNSPPPPP
E reduced	TPPPLPPP
E regular	NPTPJQSP
E removed	LPPPUPPP
E restaurant	WNOPMPPP
E rib	SLSPNPPP
E ribbon	RMNPTPPP
E ricotta	MQNPTPPP
E rigatoni	PLOPVPPP
E ring	PPPPUNMP
E rioja	PNMPVPPP
E ripe	UMMPRPPP
E risotto	LROPSPPP
E roll	VIMPUPPP
E rolled	YLLPPPPP
E romaine	YKPPLPPP
E rs	UKPPPPPP
E rye	STNPLPPP
E s	TOPPNPPP
E sabzi	RJPPUPPP
E saffola	LTPPPPPP
E saffron	OWMPMPPP
E sage	QMPPRPPP
E sago	NPURLPPP
E sahur	UKPPPPPP
E salad	OJOOZPPP
E salted	OMMPWPPP
E sambal	OTRPKPPP
E san	TMMPRPPP
E sandwich	NOMOXPPP
E sardin	KTOPRPPP
E satsuma	PUMPNPPP
E sauce	QNKOWPPP
E sauerkraut	MWRPKPPP
E sausage	PNNOVPPP
E sauteed	RTMPMPPP
E saw	VMPPNPPP
E sayur	PUNPLPPP
E schmear	ULPPPPPP
E scoop	MNRPOQTP
E scooped	PRTPJPPP
E scroll	KUPPPPPP
E seared	LSPPRPPP
E seasoning	MOOPVPPP
E second	RMPPRPPP
E seed	VIKPWPPP
E semi	MPUPOPPP
E separately	UPPPLPPP
E serving	PMPPPUOP
E set	RNNPTPOP
E sev	ONURLPPP
E shady	UKPPPPPP
E shake	PKLOZPPP
E shank	PPJPVPPP
E shaped	RMNPTPPP
E shell	JPOTTPPP
E shio	PSSPKPPP
E short	VJPPPPPP
E shortcake	OPNPSPPP
E shot	QOOPWNMO
E side	JRSPPQOQ
E simmered	[ONPIPPP
E sixinch	NQOPNNUP
E skewer	WPPPKPPP
E skin	JONPZPPP
E skinless	LOM]LPPP
E skinon	OOWPLPPP
E skipped	VNOPNOPP
E sleigh	LPPPTPPP
E slice	JMOPTSTO
E sliced	PSMPRPPP
E small	SOPPIRRQ
E smashed	NUOPMPPP
E smoked	MSOPRPPP
E smoothy	MONPVPPP
E soaked	WQLPMPPP
E soda	PPNPRPPP
E soup	RKOPTPPP
E sourdough	PWNPKPPP
E southern	KUPPPPPP
E sparkling	MSLPTPPP
E special	KORPUPPP
E spice	UMPPOPPP
E spiced	VKOPPPPP
E spicy	JNWQRPPP
E splash	PPPPKWOP
E spray	ULOPPPPP
E spread	LRPPRPPP
E squash	RLMPUPPP
E squeezed	VOLPPPPP
E squid	VJRPOPPP
E sriracha	PSQPLPPP
E st	UMNPRPPP
E steaming	VJPPPPPP
E stew	OKOPXPPP
E stick	SPOPTPLP
E still	XMMPMPPP
E stir	WPNPLPPP
E stirfry	TRMPMPPP
E stock	TKNPSPPP
E strip	NONPSSOO
E stroopwafel	IYPPOPPP
E strudel	NPMPTPPP
E stuffing	RQQPKPPP
E style	LOOPVPPP
E subway	IWPPPPPP
E sugarfree	HQVUMPPP
E sunday	UMOPOPPP
E sunny	MWNPOPPP
E super	MSPPQPPP
E supper	VNPPLPPP
E sweet	POROROOO
E syrup	PPIRVPPP
E t	VLOPOPPP
E tablespoon	LPPPMRUP
E tabouli	PSRPKPPP
E taco	QPKPTPPP
E tagliatelle	PKOPUPPP
E take	JSPPSPPP
E tall	MOOPMTTP
E tallboy	VLPPNPPP
E tapa	SMMPSPPP
E taro	QMVPMPPP
E tasty	PVOPLPPP
E tawa	ISPPTPPP
E teh	PUNPNPPP
E telur	PXNPKPPP
E thickened	VPNPLPPP
E thigh	MRPPRPPP
E thin	RQPOULMO
E threeinone	MOOPVPPP
E thum	PTPPMPPP
E til	TNPPNPPP
E tin	ONPPNTRP
E ting	LUOPPPPP
E tiramisu	KTRPNPPP
E toasted	NROPQPPP
E toffee	RNTPMPPP
E tomyam	PLWPNPPP
E tonic	POLPUPPP
E too	UOPPNPPP
E top	FOPP[PPP
E topped	XOOPKPPP
E topping	ERRSTPPP
E tortilla	OLPRTPPP
E touch	UPPPQLOP
E tricep	TLPPPPPP
E trimmed	MPMPVPPP
E triple	KTPPRPPP
E tully	LVOPOPPP
E turkish	LQNPUPPP
E turmeric	PPUPLPPP
E twice	JWPPOPPP
E twining	LTPPPPPP
E type	JPPPVPPP
E tzatziki	NXPPKPPP
E udon	NKRPUPPP
E ula	UKPPPPPP
E ulam	PTPPLPPP
E ume	OQTPLPPP
E uncooked	LPVPOPPP
E under	WOOPKPPP
E unsweetened	NMUQOPPP
E up	IPPPYOPP
E upper	LUPPPPPP
E vanilla	LOQOVOOP
E varan	PTPPLPPP
E vegan	JPRPTPPP
E vegetable	MRTPNPPP
E vegetarian	JTSPOPPP
E venison	ORPPPPPP
E venti	NMPPNTSP
E vermicelli	PKTPQPPP
E vibe	NOLPWPPP
E vinaigrette	NLRQSPPP
E vitagen	LVPPOPPP
E wafer	MTOPQPPP
E warm	TONPOPPP
E was	XNOPKPPP
E water	QPMOSPPP
E weighed	UOOPMPPP
E weight	UPOPMPPP
E wensleydale	MOPPTPPP
E wfh	VNNPMPPP
E wheat	KRQPRPPP
E while	VOOPMPPP
E white	LQRPSPPP
E whiz	NPTPNPPP
E whole	OURPMMQP
E wholefood	SLPPQPPP
E wholemeal	NURPNOPP
E wine	VLLPSPPP
E wing	UOLPQPPP
E without	ZNMPMPOP
E wiv	UNOPNPPP
E wow	KTPPQPPP
E wrap	RKNPVPPP
E wrapped	UOOPMPPP
E wth	VNOPNPPP
E xiao	VNMPOPPP
E y	VPLPNPPP
E yee	UOQPKPPP
E yerba	JSSPPPPP
E yoajung	TPPPLPPP
E youtiao	NYOPKPPP
E yupdduk	LTPPPPPP
E zero	KSKPWPPP
E zi	VLOPOPPP
E \u51bb\u67e0\u8336	PVMPMPPP
E \u5495\u565c\u8089	POUPLPPP
E \u5634\u8fb9\u8089	PTNPMPPP
E \u591c	VJPPPPPP
E \u5929\u6c14\u597d\u51b7	TOPPMPPP
E \u5947\u4e9a\u7c7d	NOVPMPPP
E \u5988\u5988	UKPPPPPP
E \u5c0f\u9f99\u867e	UKPPPPPP
E \u663c	UKPPPPPP
E \u8150\u76ae	OPUPMPPP
E \u8c46\u6d46	NVOPNPPP
E \u9e21\u7ffc	PQSPLPPP
E \u9ed1	LTPPPPPP
E \uc57c\uc2dd	SMPPPPPP
E\$ figure	\\KOPKPOP
E( #02	OPOPOMVP
E( #03	KPPPOTRP
E( #exactg	OPOPPJXP
E( #unittablespoon	PPPPPMSP
E( 1%	OPLPVPPP
E( 2%	NOMPWPPP
E( burgerking	MOOPVPPP
E( carrot	POMPUPPP
E( dry	ONVPNPPP
E( energy	RPOOONXK
E( no	LPPPTPPP
E( nonfat	PPMPTPPP
E( not	XPMPLPPP
E( slimfast	PPLPTPPP
E) #exactg	OPPPPLTQ
E) #unitpiece	PPPPPPJV
E) , no	LPPPTPPP
E) , raw	OPKPWPPP
E) , washed	LPUPOPPP
E) milk	PKPPUPPP
E+ bacon	PJSPSPPP
E+ egg	OVKPPPPP
E+ extra	UMOPOPPP
E+ soy	PTLPPPPP
E, #01	OOOOOUPO
E, #exactoz	OPPPPKYN
E, #unitcup	OPOPOPZI
E, #unitslice	OOOPOPTP
E, #unitsquare	PPPPPPTL
E, #w0shared	NOPPPNOU
E, absolute	SPPPMPPP
E, added	VPOPLPPP
E, and a	IPPPPXOP
E, and vegetable	PHNP\\PPP
E, at	KPUPPPPP
E, aunitbowl	LPPPOMVS
E, bacon	PTNPOPPP
E, baked	TNQPMPPP
E, banana	NXMPNPPP
E, beet	PQLPTPPP
E, big	LQOPPNSR
E, bit	TOPPMPPP
E, blueberry	PMSPPPPP
E, boiled	NQXPKPPP
E, broken	LPWPMPPP
E, cabbage	TNOPOPPP
E, caramel	UIRPOPPP
E, cheese	PLLPXPPP
E, chip	MPTPOPPP
E, chocolate	OLPPUPPP
E, coated	LOLPZPPP
E, coffee	OMUPOPPP
E, cold	UPNPMPPP
E, cooked	SPNPPPPP
E, cored	MPTPPPPP
E, cracker	NVNPNPPP
E, cream	VLOPPPPP
E, crisp	SSQPJPPP
E, crumbled	PPUPLPPP
E, cubed	PPTPLPPP
E, custard	QRJPSPPP
E, cut	NPUPNPPP
E, decaf	OOMPVOOP
E, didnt	WMNPOPPP
E, diet	NRKPUPPP
E, dressed	UPNPMPPP
E, drumstick	POLPUPPP
E, earl	PKVPPPPP
E, eaten	UPMPOPPP
E, egg	POTOPOOO
E, eggplant	PNRPPPPP
E, fastfood	OPKPVPPP
E, fat	NPMPWPPP
E, figure	UNPPNPPP
E, filled	IOOPYPPP
E, filling	SPPPNPPP
E, finely	MPUPNPPP
E, fried	ML[PLPPP
E, from	DPTPXPPP
E, frosted	ORTPLPPP
E, fruit	PKOPVPPP
E, glutenfree	OPLPUPPP
E, glutinous	PMSPPPPP
E, gravy	UMNPOPPP
E, halved	PPTPLPPP
E, ham	POSPOPPP
E, homemade	OMJP[PPP
E, hulled	OPVPKPPP
E, icecream	OQSPMPPP
E, individual	KPPPUPPP
E, ingredient	TPNPOPPP
E, kamaboko	ONSPPPPP
E, kimchi	PVJPPPPP
E, large	MONPTOOT
E, leaf	NPWPKPPP
E, leftover	SPMPPPPP
E, lentil	PTNPOPPP
E, lime	TKRPPPPP
E, lowsalt	OPIPWPPP
E, lowsugar	PPIPWPPP
E, madewith any	KPNPXPPP
E, madewith butter	PNLPVPPP
E, madewith calcium	OOMPUPPP
E, madewith cook	MPNPUPPP
E, madewith cooking	POLPUPPP
E, madewith italian	PPMPSPPP
E, madewith light	PPIPWPPP
E, madewith margarine	PPMPSPPP
E, madewith water	PMMPWPPP
E, madewith whole	PPMPUOPP
E, mash	OTMPOPPP
E, meat	OPNPUPPP
E, medium	NPLPVOQP
E, melon	SLRPOPPP
E, melted	OPXPIPPP
E, milk	QNNPSPPP
E, minced	PPUPLPPP
E, mini	OPVPPNNP
E, no	MOOOWPOO
E, nut	PMNPVPPP
E, on a	UPPPPLPP
E, on wheat	OPHPZPPP
E, on white	OOLPWPPP
E, papadum	PJVPPPPP
E, pastry	PNMPUPPP
E, pickled	OSRPLPPP
E, pistachio	PMTPOPPP
E, pot	NPOPMWPO
E, powder	OOKPWPPP
E, powdered	SLNPTPPP
E, puerto	OONPUPPP
E, pure	XNNPMPPP
E, raisin	PKVPOPPP
E, ready	JPQPUPPP
E, regular	NPVPNOOO
E, restaurant	JOHP^PPP
E, rinsed	NPVPLPPP
E, roasted	QNWPKPPP
E, roughly	LPUPOPPP
E, salad	QVNPKPPP
E, salt	TMPPPPPP
E, scrambled	PPLPTPPP
E, shelled	OPUPLPPP
E, short	ROMPRPPP
E, side	WSLPOLOO
E, simple	UPMPNPPP
E, skinless	NPNQTPPP
E, sliced	SOSPKPPP
E, small	LPOPROOU
E, soaked	LOYPLPPP
E, soft	PLUPOPPP
E, softened	PPTPLPPP
E, steamed	PKYPMPPP
E, still	UPNPNPPP
E, stuffed	OLOPVPPP
E, sugarfree	OSHPVPPP
E, the #w1	WPPPONMP
E, the beef	PLUPOPPP
E, the chocolate	OPTPMPPP
E, the small	MPOPOOVO
E, then #02	NPPPPTOP
E, then #exactg	OPPPPYJO
E, thin	NPSPSNOO
E, tiny	WPOPNONP
E, toast	OZHPOPPP
E, toasted	OOYPIPPP
E, torn	NPXPJPPP
E, tortilla	PLTPPPPP
E, trimmed	NOXPJPPP
E, vanilla	OQUPLPPP
E, vine	OPTPMPPP
E, wheat	PPWPJPPP
E, which	TPOPNPPP
E, whipped	LPRPSPPP
E, wholemeal	PNOPUPPP
E, wild	PPJPVPPP
E, with added	LNOPWPPP
E, with bacon	POMPTPPP
E, with bean	POJPWPPP
E, with butter	PRLPTPPP
E, with carrot	PNNPTPPP
E, with cheese	PHIP_PPP
E, with chocolate	PJLPZPPP
E, with cream	PKMPXPPP
E, with fruit	OLMPXPPP
E, with gravy	PHPPYPPP
E, with ham	PNKPWPPP
E, with meat	OOKPXPPP
E, with melted	PMNPVPPP
E, with no	WNPPLPPP
E, with nondairy	ONMPWPPP
E, with nut	PMOPSPPP
E, with peel	LPRPSPPP
E, with raisin	PKOPWPPP
E, with rice	PELP\`PPP
E, with salt	NONPUPPP
E, with soy	PQMPSPPP
E, with tomato	PLKPZPPP
E, with vegetable	PMNPUPPP
E, with whole	OMMPYOPP
E- #01	TPPPRHRP
E- #03	VPOPPMNP
E- sweet	NMWPOPPP
E. . #exactg	OPPPPNVN
E. fried	PJVPPPPP
E: #01	RPOPNSOO
E: #04	YOOONMOO
E: chicken	NUNPOPPP
E; #exactg	OOPPPWKP
E; chicken	PXJPNPPP
E; pork	PULPOPPP
E@ #03	WPPPPPIP
E_ \u4e1d	NPMPUPPP
E_ \u5473	NOKPXPPP
E_ \u5976	KPOSSPPP
E_ \u62cc\u996d	PUPPLPPP
E_ \u7c89	MOPPTPPP
E_ \u7f8e\u4e43\u6ecb	LPPTPPPP
E_ \u83dc	JNPPYPPP
E_ \u8584\u8106	LPSSNPPP
E_ \u8d70	UOOPMPPP
E_ \u8d70\u8471	LOOWNPPP
E_ \u91cc	VONPMPPP
E_ \u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
E_ \u9985	VONPMPPP
E_ \u9999	MPPTPPPP
E_ \ub9db	MOMPWPPP
Eand #01	KPOONWQO
Eand #02	ROOPOUMO
Eand #exactg	OPPPPVNO
Eand #unitslice	NPOPPUOO
Eand #w0half	ROMPOUOO
Eand #w1	LQOOOUPO
Eand #w2a	OPPPOUNP
Eand a	ROOONTPO
Eand apple	PJPPVPPP
Eand asize	OOOOOXNO
Eand aunitside	TPPPPMPP
Eand avocado	PKPPUPPP
Eand banana	TIQPRPPP
Eand bean	PTRPKPPP
Eand bed	TOOPOPOP
Eand chai	OUOPMPPP
Eand cheddar	PMRPRPPP
Eand chinese	NNTPPPPP
Eand chip	PTRPLPPP
Eand chive	PIOPXPPP
Eand chocolate	SLTPMPPP
Eand corn	OSOPPPPP
Eand curry	PTRPJPPP
Eand dahi	NVLPOPPP
Eand egg	PMNPVPPP
Eand energy	PRPPNUOM
Eand extra	VMLPRPPP
Eand fried	TVIPNPPP
Eand fry	PZMPJPPP
Eand garlic	OUPPKPPP
Eand goat	PNPPSPPP
Eand grated	POSPOPPP
Eand green	OXROJOOO
Eand half	OMOPUPPP
Eand ham	PLPPTPPP
Eand herb	ONMPVPPP
Eand hijiki	PUPPKPPP
Eand honey	QLMPVPPP
Eand hot	NWRPIPPP
Eand iced	STOPKPPP
Eand latte	PVKPOPPP
Eand lettuce	PNRPQPPP
Eand ms	OONPUPPP
Eand mustard	PLPPTPPP
Eand no	TPPPLPPP
Eand nut	OLRPSPPP
Eand onion	OJPPYPPP
Eand pickled	NNPPTPPP
Eand red	NLQPUPPP
Eand rice	OXPPJPPP
Eand roasted	PJPPWPPP
Eand rolled	SPNPPPPP
Eand salad	PSSPKPPP
Eand salty	NTLPRPPP
Eand sambal	PLTPPPPP
Eand sauerkraut	PMQPSPPP
Eand shredded	OOTPNPPP
Eand some	VNNPOPPP
Eand soup	ONVPMPPP
Eand sour	OJNSVPPP
Eand soy	PSPPLPPP
Eand tea	QUOPKPPP
Eand then #w0half	OPPPPWMP
Eand toast	PVPPKPPP
Eand tomato	PJSPTPPP
Eand unsweetened	PVLPNPPP
Eand water	RJSPQPPP
Eand white	NMOPVPPP
Eand wife	MOPPVOPP
Eand \u4e8b\u7ed9	VKOPPPPP
Ein #unitbasket	VPPPPMNO
Ein #w1	UPPPPMOP
Ein - #01	PPPPTMPP
Ein a	VPPPOLPP
Ein asize	WPPPPJPP
Ein batter	LMXPOPPP
Ein beer	MNXPNPPP
Ein blanket	MONPWPPP
Ein broth	NK[PLPPP
Ein chili	PLTPPPPP
Ein cold	NOSPPPPP
Ein dashi	LPTPPPPP
Ein gravy	MOVPNPPP
Ein hot	PVKPOPPP
Ein jackson	TOMPPPPP
Ein juice	OOUPMPPP
Ein milk	NKXPOPPP
Ein newton	VONPOPPP
Ein orange	TPMPOPPP
Ein shell	JPXPOPPP
Ein soy	PLUPOPPP
Ein syrup	NMXPMPPP
Ein the bath	UPNPNPPP
Ein the batter	VPKPPPPP
Ein the cab	UNMPPPPP
Ein the soup	VPKPPPPP
Ein tomato	OK]PJPPP
Ein water	ORUPKPPP
Ein white	PMUPNPPP
Ein yogurt	PNSPPPPP
Emadewith butter	PMXPKPPP
Emadewith buttermilk	ONUPOPPP
Emadewith canned	PMTPPPPP
Emadewith cream	PNVPLPPP
Emadewith mayonnaise	PMVPMPPP
Emadewith milk	PLYPMPPP
Emadewith rice	PKWPNPPP
Emadewith up	WPMPLPPP
Emadewith whole	ONWPNNPP
Eof #02	LYPPPJPP
Eof a	_PPPPAPP
Eof apple	UKPPPPPP
Eof arugula	NNTPPPPP
Eof avocado	OULPPPPP
Eof baked	MTPPOPPP
Eof black	NSOPPPPP
Eof boiled	JWOPPPPP
Eof braised	MTOPPPPP
Eof brewed	LTPPPPPP
Eof bright	WKOPOPPP
Eof broccoli	NKWPPPPP
Eof buttery	VKPPPPPP
Eof charred	UKPPPPPP
Eof chewy	UKPPPPPP
Eof chicken	OPURKPPP
Eof chilled	VJPPPPPP
Eof chunky	ULPPPPPP
Eof cold	ZGOPPPPP
Eof cooked	HXRPPPPP
Eof cool	VMOPOPPP
Eof creamy	VKOPPPPP
Eof crispy	WIPPPPPP
Eof crunchy	ZHOPPPPP
Eof crusty	WJPPPPPP
Eof cucumber	PMSPPPPP
Eof custard	XHPPPPPP
Eof decadent	SMPPPPPP
Eof dense	UKPPPPPP
Eof dried	LUPPPPPP
Eof dry	NTOPPPPP
Eof espresso	PJVPPPPP
Eof feather	SMPPPPPP
Eof fluffy	VLPPOPPP
Eof fragrant	TMPPPPPP
Eof freshly	WJPPPPPP
Eof frozen	IXPPPPPP
Eof garlicky	TLPPPPPP
Eof golden	VLNPPPPP
Eof gooey	TLPPPPPP
Eof grandma	IWPPPPPP
Eof grated	MUOPPPPP
Eof grilled	JWOPPPPP
Eof hearty	TLPPPPPP
Eof her	UKPPPPPP
Eof herb	SMPPPPPP
Eof his	WJPPPPPP
Eof homemade	LUPPPPPP
Eof hot	KUPPPPPP
Eof juicy	TLPPPPPP
Eof lager	PPTPLPPP
Eof lowfat	KUQPPPPP
Eof luscious	UKPPPPPP
Eof mince	VOOMOPPP
Eof my	ULPPPPPP
Eof nutty	UKPPPPPP
Eof oat	PNRPPPPP
Eof old	ULPPPPPP
Eof onion	OPVPLPPP
Eof orange	OVLPPPPP
Eof parmesan	NTOOPPPP
Eof pepper	ZHOPPPPP
Eof pillowy	TLPPPPPP
Eof pizza	MWLPPPPP
Eof plain	KVOPPPPP
Eof raw	LUOPPPPP
Eof ready	NSPPPPPP
Eof red	KTQPQPPP
Eof regular	PWOPPJPP
Eof ripe	VLOPPPPP
Eof roasted	MVOPPPPP
Eof romaine	PMTPPPPP
Eof ruby	XKPPNPPP
Eof salmon	NMUPPPPP
Eof savory	WIPPPPPP
Eof sesame	OSNPPPPP
Eof shrimp	OOTPNPPP
Eof silky	WJPPPPPP
Eof smoky	XIPPPPPP
Eof sparkling	VJPPPPPP
Eof spicy	TLPPPPPP
Eof sticky	UISPPPPP
Eof sun	VLPPPPPP
Eof sunny	WJPPPPPP
Eof tangy	WJOPPPPP
Eof tart	VKPPOPPP
Eof tender	XMMPOPPP
Eof the #02	UPPPPPLP
Eof thin	STNPOLPP
Eof toasty	ULPPPPPP
Eof tomato	XIOPPPPP
Eof unsweetened	IYOPPPPP
Eof warm	RNPPPPPP
Eof wholesome	TLPPPPPP
Eof winter	LTPPPPPP
Eof zucchini	POUPLPPP
Eon #w1	KPPPOWOP
Eon a	TPOPUIOP
Eon a sub	PPTPMPPP
Eon aunitbed	UPPPSIPP
Eon bread	TOMPPPPP
Eon coconut	PLTPPPPP
Eon cucumber	PVLPNPPP
Eon horseback	LPPPTPPP
Eon mulberry	TOOPOPPP
Eon rice	MSSPNPPP
Eon soy	ONSPPPPP
Eon the #03	TPPPONOP
Eon the cake	VOMPOPPP
Eon the cob	ONOPUPPP
Eon the side	XOOPNNNO
Eon the subway	WMOOOPOO
Eon thick	NPTPOPPP
Eon toast	MNLO[PPP
Eon toasted	OLWPNPPP
Eon top	UPNPOPPP
Eon turkish	LOSPRPPP
Eon wheat	NOVPNPPP
Eon wholemeal	SNRPMPPP
Eor #w2	QMPPPMVP
Eor onion	PMMTRPPP
Eor pork	PMKPXPPP
Eplus a	MPPPPUPP
Eso #03	LPPPPPTP
Eso #w0a	OPPPPNUO
Eso #w0half	OPPPPLRS
Eso #w0two	PPPPPOUN
Eso fried	PLPPUPPP
Eso spicy	VPNPMPPP
Ethe anchovy	LPOVPPPP
Ethe bacon	QLOVOPPP
Ethe big	UOPPPMPP
Ethe broth	KOOXPPPP
Ethe cheese	MMNYPPPP
Ethe cherry	XJNPPPPP
Ethe crust	JPPWOPPP
Ethe egg	OPLUPPPP
Ethe fry	QMPRPPPP
Ethe gherkin	ULOPPPPP
Ethe gravy	KRPSPPPP
Ethe hot	UNMPPPPP
Ethe icing	KUNRPPPP
Ethe lamb	UOLPPPPP
Ethe milk	VNNPPPPP
Ethe noodle	UOLPPPPP
Ethe pita	LNOWPPPP
Ethe skin	LPPVNPPP
Ethe small	NPPPOOUP
Ethe water	VJPPPPPP
Ethen a	MPPPPUOP
Ewith #01	OPPPPTNP
Ewith #02	NOOPOXMP
Ewith #03	NOOPPWLP
Ewith #exactg	NOPPPWMO
Ewith #exactml	POPPPTNP
Ewith #w0half	NRNPPUNO
Ewith #w1	NPPPPUOP
Ewith #w2	OMSPOTNO
Ewith 2%	PUMPNPPP
Ewith a	LOOPNZOP
Ewith all	LOWPOPPP
Ewith anna	VMMPPPPP
Ewith appa	TNNPPPPP
Ewith aunitpinch	UPPPPKPP
Ewith avocado	RUHPRPPP
Ewith bamboo	PVJPPPPP
Ewith basil	QGVPSPPP
Ewith bean	OORPQPPP
Ewith black	PSOPOPPP
Ewith boiling	INYPPPPP
Ewith bok	PUKPPPPP
Ewith breadcrumb	OKWPOPPP
Ewith bry	XHQPOPPP
Ewith butter	O[LPKPPP
Ewith candy	VNMPOPPP
Ewith caper	PJWPPPPP
Ewith chai	SJSPPPPP
Ewith chana	OLVPOPPP
Ewith chicken	OLXPMPPP
Ewith chunk	XPOPLMPP
Ewith clementine	WKOPPPPP
Ewith coffee	PVJPPPPP
Ewith consomme	NWLPPPPP
Ewith cooky	OWNPLPPP
Ewith cottage	PVLPOPPP
Ewith crab	POMPUPPP
Ewith cracker	PVJPPPPP
Ewith cranberry	PMUPOPPP
Ewith currant	ONUPNPPP
Ewith curtido	LVOPPPPP
Ewith custard	MMVPOPPP
Ewith demi	PKVPPPPP
Ewith diet	PJVPPPPP
Ewith dried	PJUPRPPP
Ewith duck	PJWPOPPP
Ewith extra	\\OHPOOPP
Ewith fishcake	PJVPPPPP
Ewith flatbread	PWJPPPPP
Ewith frank	VNNPNPPP
Ewith fried	PYKPMPPP
Ewith fry	OXJOOPPP
Ewith garlic	ONWPMPPP
Ewith ghee	PULPPPPP
Ewith ginger	WPLPNPPP
Ewith green	PXLPNPPP
Ewith gremolata	LTOPPPPP
Ewith grilled	PLXPMPPP
Ewith ground	OMRPSPPP
Ewith ham	ONUPNPPP
Ewith honey	N\\HPOPPP
Ewith honeycomb	PTLPPPPP
Ewith hot	NJ\\PMPPP
Ewith icecream	OXLPMPPP
Ewith icing	NMXPMPPP
Ewith item	LONPPWPP
Ewith jam	NVOPOPPP
Ewith kat	UOMPPPPP
Ewith kraut	NMVPPPPP
Ewith leftover	TOMPPPPP
Ewith lemon	OTMPPPPP
Ewith lemonade	PNXPJPPP
Ewith lot	UONPNPPP
Ewith lox	PWLPNPPP
Ewith meat	OONPUPPP
Ewith milk	NVPPMOPP
Ewith mixed	PMUPOPPP
Ewith mushy	PSNPPPPP
Ewith nonfat	OUQPLPPP
Ewith noodle	QPRPNPPP
Ewith oat	PVOPLPPP
Ewith or without	MPPPTPPP
Ewith orange	RLTPOPPP
Ewith oyster	PUOPLPPP
Ewith peanut	OUQPLPPP
Ewith pear	PLTPPPPP
Ewith peel	MPUPOPPP
Ewith pepper	OKUPQPPP
Ewith pickle	RIVPPPPP
Ewith prosciutto	PLTPPPPP
Ewith pulled	PJVPPPPP
Ewith radish	PMSPPPPP
Ewith raisin	PLQPSPPP
Ewith ranch	PWJPOPPP
Ewith red	PMUPOPPP
Ewith salad	PTMPOPPP
Ewith salmon	PMVPNPPP
Ewith sambal	PUKPPPPP
Ewith sauerkraut	OUMPPPPP
Ewith sausage	OH[PNPPP
Ewith semiskimmed	OVLPOPPP
Ewith shaved	OLVPOPPP
Ewith slaw	PSMPPPPP
Ewith small	MRLPPXNO
Ewith soda	PKXPNPPP
Ewith soft	PLUPOPPP
Ewith sour	OYLPNPPP
Ewith spicy	OUMPOPPP
Ewith spinach	OTMPPPPP
Ewith stone	NNUPOPPP
Ewith sweet	NXMPMPPP
Ewith syrup	OVJPQPPP
Ewith tajin	OTMPPPPP
Ewith tamarind	PULPPPPP
Ewith tartar	OOTPNPPP
Ewith tartare	OOTPPPPP
Ewith tarte	ONTPOPPP
Ewith turnip	OMVPOPPP
Ewith udon	PVJPPPPP
Ewith vinaigrette	PVMPNPPP
Ewith water	OMYPKPPP
Ewith white	PSQPMPPP
Ewith youtiao	PKUPPPPP
Ewith \u6930\u679c	PTMPOPPP
Ewith \u73cd\u73e0	PULPOPPP
E\u00a3 figure	YLPPMPPP
E\u00b6 #02	YOPPOLNP
E\u00b6 #exactg	OPPPPSNP
E\u00b6 l	WPPPPMOO
F#0.002 	VNPPOOPP
F#0.003 	WMPPPNPP
F#0.04 	WNOPOOOP
F#0/001/2 	ONOPOWOO
F#0/001/4 	MNOPSTOO
F#000 	TNOPNRPO
F#01 	LMNOO^MO
F#01 )	VOPPPKPP
F#01 ,	ROPPOKVO
F#01 -	SPPPPNOP
F#01 .	VOPPPKPP
F#01 :	YPPPPLLP
F#01 in the	UPPPPNMP
F#01 of	RSPPPMOP
F#01 with	QPPPOLTP
F#01size 	NMOOO[MO
F#01size ,	PPPPPNSP
F#02 	ONNNN\\MN
F#02 )	WPPPPNLP
F#02 ,	VOPPNJUP
F#02 , with	OPPPPLUP
F#02 -	XPPPOJOP
F#02 .	XOPPOMNP
F#02 :	RRPPRKOP
F#02 ^	QOOOOLSS
F#02 in -	OPPPXPJP
F#02 of	KPPPPRTP
F#02 with	NPPPQJXP
F#02size 	ONOPOXNP
F#02size ^	OOOPOOUP
F#03 	MOOOP[LO
F#03 ,	PPOONLWO
F#03 :	]OPPOIMP
F#03 of	MOPPPRSP
F#03 with	NPPPOMVP
F#03size 	PMOPNVRO
F#04 -	KPOPYOOP
F#04 :	ZNPPMMOP
F#exactg 	TNNOPZIO
F#exactg )	OPPPPVLP
F#exactg ) ,	NPPPPKXP
F#exactg +	OPPPOMWO
F#exactg ,	OPPPOJXQ
F#exactg , then	OPPPOLXO
F#exactg ^	OOOPPKRV
F#exactg and	OPPPNMWO
F#exactg of	HOOOObJO
F#exactg \u00b6	OPPPOIYO
F#exactkg ,	UPPPPKQP
F#exactmg 	WPPPPJOP
F#exactml 	OOOONZMO
F#exactml ^	MPOPQORR
F#exactoz ^	NPPPOOVN
F#unitbite 	PSPPPKRP
F#unitbite ^	VPPPPOKO
F#unitbite of	KOPPPYNP
F#unitbottle 	SPPPOSMP
F#unitbowl ^	PPPPOOJY
F#unitclove 	PWPPPIPP
F#unitcup 	RROPOTKP
F#unitcup of	MOOOO[LO
F#unitcup \u00b6	PPPPPLUP
F#unitfinger 	NURPRJOP
F#unitglass 	OOOPOVMP
F#unititem 	OOPPPD^P
F#unititem ^	MPPPPPWM
F#unititem _	TOPPOWGP
F#unitpiece 	OPPPPNTO
F#unitpiece of	OOPPPWLP
F#unitplate 	MNPPPQUP
F#unitpot 	RWPPPGPP
F#unitpot ^	SPPPPPLS
F#unitpump 	PSTPPMMP
F#unitscoop 	PPOPPZHP
F#unitserving _	OPPPPRPP
F#unitshot 	PRUPPOJP
F#unitslice ,	ROPPPKTO
F#unitslice of	PNOOOYLO
F#unitsquare ^	PPPPPPTL
F#unittablespoon 	ONOOOZMO
F#unittablespoon ^	OPPPPLWO
F#unitteaspoon 	ONPPPVNP
F#unitteaspoon ^	PPPPPLVO
F#w0half 	TPPOPXIM
F#w0half ,	OPOPOMZM
F#w0half _	ORRPOMRO
F#w0half and	OPOPONTQ
F#w0half of	KNOPOULW
F#w0half with	MPPPRMWM
F#w0shared 	KOOPPWNR
F#w0shared ,	PPPPOOMU
F#w0shared ^	PPOPPPKW
F#w0shared with	OPOPPOLV
F#w0sizehalf 	MLOOMWUO
F#w0split 	LORPOTNT
F#w0split with	PPOPPPLV
F#w0third 	TPSPPNMO
F#w0three 	USOPPLNO
F#w1 	KLNOQ_NN
F#w1 ,	UPPPPLPP
F#w1 in the	UPPPPPLP
F#w1 of the	SPPPOLSP
F#w1 with	URPPOJRP
F#w1size 	MNNOOZPO
F#w2 	MPNNPYMP
F#w2 ,	WPPPOKPP
F#w2 _	OSTPQKOP
F#w2 of	RJPPOVQP
F#w2 with	OOPPOKXP
F#w2a 	ONOOOXOO
F#w2size 	MNOOOVSO
F#w3 	POOOPYLO
F#w3 _	PPPPNLWP
F#w4 	XLOOOSNO
F196 	PLMSSPPP
F3% 	UOPPLPPP
F30% 	RMUPLPPP
F5 	VKOPPPPP
F9% 	SPKPSPPP
Fa 	TMNNOXON
Fa so	UPPPPMOP
Fa with	NPPPTIUP
Faam 	SJPPSPPP
Fabout 	VNOPNPPP
Fabsolute 	SPPPMPPP
Factual 	WKPPPPPP
Fadded ^	RPPPOPPP
Faexactoz of	MNOOOXOO
Fafter 	PTNPMPPP
Faged 	KUNPTPPP
Fair 	KZQPLPPP
Faka 	YONPKPPP
Fall the	MOVPNPPP
Falmond 	NLYOPOOO
Faloe 	PTLPQPPP
Faloo 	OXOPJPPP
Famul 	IYOPOPPP
Famy 	VLPPOPPP
Fangel 	MSPPPPPP
Fanimal 	KTRPPPPP
Fanko 	NPTPNPPP
Fany 	OPNNVPPP
Fapple ,	NVMPOPPP
Fapple and	VKNPRPPP
Fapple of	VMNPPPPP
Fapplesauce 	PTNPNPPP
Faround 	VOOPLPPP
Fas 	UOOPNPPP
Fasian 	MSOPQPPP
Fasize 	RLOONVQO
Fasize ,	MPPPPTPP
Fasparagus 	NTQPNPPP
Fat 	UOSPJPPP
Fat the	VOOPMPPP
Fate 	ZMNPLPPP
Fatop 	TPPPMPPP
Faunitbed of	XPPPPIPP
Faunitbit 	YPPPPIOP
Faunitbowl of	LOOOO[MO
Faunitcan of	KOPPPWOP
Faunitcup ,	SPPPPKPR
Faunitcup of	NOOOO[LO
Faunitfootlong 	NWPPPKPP
Faunitglass of	OOPPPUNP
Faunithandful ,	RPPPPKSP
Faunithandful of	KOOPP]KO
Faunitpacket of	IOPPPZOP
Faunitpinch of	TPPPPLPP
Faunitportion 	SPPPPJTP
Faunitside of	XPPPPJOP
Faunitslice of	MOOOO[LO
Faunitslice with	PPPPPKUP
Faunitspoon ^	WOPPPLOP
Faunitspoon of	MPPPOUPP
Faunitspoonful of	OPPPPSOP
Faunittablespoon of	KOPPPWPP
Faunitteaspoon of	MPOPPVOP
Faussy 	UPMPNPPP
Favocado 	RMLPVPPP
Favocado ^	ORSPMPPP
Favocado and	OUOPMPPP
Fayam 	NYOPJPPP
Fayam ^	PMNPUPPP
Fb 	UMOPOPPP
Fb :	ULPPPPPP
Fback 	RMRPPPPP
Fbacon 	QLOOWOOO
Fbacon and	LWOPNPPP
Fbag of	KNOPOYOP
Fbagged 	LVPPOPPP
Fbaguette ^	POQPQPPP
Fbak 	NNNPVPPP
Fbaked 	MVLPSOPP
Fbaked ,	ONXPLPPP
Fbaked ^	UPNPOPPP
Fbaked in	[NLPKPPP
Fbakery ^	TOMPPPPP
Fbakewell 	PPUPKPPP
Fbaladi 	LTPPPPPP
Fbamboo ^	OPVPKPPP
Fbanana ,	QNUPNPPP
Fbanana ^	PUNPNPPP
Fbangkit ^	MOOPTPPP
Fbar 	OVOPTKOP
Fbar ^	QPPPVPJP
Fbarista 	MOTPPPPP
Fbarista ^	LPTPPPPP
Fbase 	TPNPNPPP
Fbase of	WPMPNPPP
Fbased 	MOOPUPPP
Fbasil and	RLSPOPPP
Fbatch 	UNOPNPPP
Fbath ^	UPNPNPPP
Fbatter ^	UOMPPPPP
Fbattered ^	OPVPKPPP
Fbean 	RLQPQPPP
Fbean ,	ONNPUPPP
Fbeansprout 	PVMPMPPP
Fbed ^	VOOPOPMP
Fbeef 	LRVPNPPP
Fbeef ,	ONNPVPPP
Fbeef , and	PPLPTPPP
Fbeef ^	TPKQQPPP
Fbeef or	POKPWPPP
Fbeef with	XKOPOPPP
Fbeen 	KORPTPPP
Fbefore 	VOOPMPPP
Fbegedil ^	PTNPNPPP
Fbenedict 	VKOPPPPP
Fberry ^	OQSPMPPP
Fbetween 	XPOPJPPP
Fbfast 	UMPPNPPP
Fbhaat ^	PSRPKPPP
Fbig 	TNOOPKUP
Fbiscuit 	NNUPPPPP
Fbiscuit ,	UMNPOPPP
Fbiscuit ^	UNJOTPPP
Fbison 	NRPPPPPP
Fbit 	YPPPNMNP
Fbitter 	SITPPPPP
Fblanched 	OVLPPPPP
Fblanched ^	NPVPLPPP
Fblonde 	ORSPLPPP
Fblood 	PKUPRPPP
Fblue 	NPSRNPPP
Fblueberry 	PPTPLPPP
Fbob 	KRPPRPPP
Fboba 	RNLRTPPP
Fbodega 	KUPPPPPP
Fboil with	LPPPTPPP
Fboiled 	OSQOOOOP
Fboiled ^	MNUPOPPP
Fboiled a	OUMPOPPP
Fboiled with	WOKPPPPP
Fbone in	GTUPPPPP
Fbottle of	MNPPPUPP
Fbottom 	SPPPNPPP
Fbowl 	VMNOUMPN
Fbowl of	KLOPP]OO
Fbowl with	QQOPWJOO
Fbox of	OOOPRQPP
Fbp 	SMPPPPPP
Fbrain 	TLPPPPPP
Fbraised 	NVPPNPPP
Fbraised in	TPMPOPPP
Fbrand 	JSPPSPPP
Fbreaded 	NQVPKPPP
Fbrewed 	WNNPNPPP
Fbrewed with	UPNPNPPP
Fbrickfield ^	UOPPLPPP
Fbright ,	SMPPPPPP
Fbrine ^	NPNPTPPP
Fbrisket 	OPUPLPPP
Fbroccoli 	NQRPNPPP
Fbroccoli and	PXKPMPPP
Fbroken 	LRSPOPPP
Fbroth 	NPLRUPPP
Fbrowny 	SMPPQPPP
Fbry 	SQKPQPPP
Fbry and	VGSPPPPP
Fbuckwheat 	NNVPOPPP
Fbuffalo 	KQUPOPPP
Fbuilt on	SPOPNPPP
Fbulgogi ^	POVPKPPP
Fbun 	KSPSOPPP
Fbun ^	OJSPSPPP
Fbun in the	VKPOPPPP
Fbun with	NRSRKPPP
Fbutter or	PMNPVPPP
Fbuttered ^	MZJPNPPP
Fbuttermilk 	NVNPNPPP
Fbuttermilk ^	NTQPMPPP
Fbuttery 	VKPPPPPP
Fby the	YLOPLPPP
Fcab ^	UNMPPPPP
Fcake 	OQLPTPPP
Fcake ^	TMMOSPPP
Fcalcium 	NOMPWPPP
Fcaldo 	NLRPSPPP
Fcamel 	JVPPPPPP
Fcan 	WNOPSLMP
Fcan ^	QPPPKPTP
Fcan of	LNPPOXPP
Fcandied 	MNUPPPPP
Fcandy and	UMMPQPPP
Fcanned 	MUTPLPPP
Fcaper and	PKUPPPPP
Fcappuccino 	LUPPOPPP
Fcaramelised 	SKPPRPPP
Fcarrot 	SUMOMOPP
Fcarrot and	SMPPPPPP
Fcarrot or	PPLPUPPP
Fcashew 	OKXPNPPP
Fcasserole 	NLSPSPPP
Fcelestial 	LUPPPPPP
Fcha 	STKPNPPP
Fchaa ^	PTNPNPPP
Fchai 	QLTPOPPP
Fchai ^	NVMPOPPP
Fchamoy ^	MUOPNPPP
Fchapati ^	PULPOPPP
Fcharred 	SLSPOPPP
Fcheddar ,	PQTPLPPP
Fcheese and	OWNPMPPP
Fcheese with	PQLPSPPP
Fcherry on	WKOPPPPP
Fchestnut 	LURPNPPP
Fchewy 	TJQPQPPP
Fchicken 	NSSOOOOO
Fchicken +	PPMPSPPP
Fchicken ^	QLTRNPPP
Fchilled 	VKPPPPPP
Fchip ^	PNMRTPPP
Fchip and	PXHPRPPP
Fchipotle 	NLVOROOO
Fchippy 	LTPPPPPP
Fchive ^	OKSPSPPP
Fchocolate 	NQUPMPPP
Fchocolate with	PPKPUPPP
Fchoi 	NUNPOPPP
Fchojang ^	KOWPPPPP
Fchopped ^	MOVPMPPP
Fchorizo ^	PNVPLPPP
Fchunk ^	OPPPUPMP
Fchunk of	XPOPLMPP
Fchunky 	SLUPLPPP
Fchutney 	PVNPMPPP
Fcilantro ^	NPOSPPPP
Fcinnamon 	RIRPSPPP
Fcinnamon ^	PXLPMPPP
Fcitron 	ONUPNPPP
Fclassic 	TKOPRPPP
Fcleaned ^	MPUPNPPP
Fclove ^	OPUPLPPP
Fcoated 	MPOPTPPP
Fcoated ,	MPOPVPPP
Fcoated ^	LPMPWPPP
Fcoated in	[OLPJPPP
Fcoating 	NPMPUPPP
Fcob 	MNOPUPPP
Fcobra ^	KUPPPPPP
Fcoco and	VJPPPPPP
Fcocoa ^	OMQPSPPP
Fcoconut ^	PQPPPPPP
Fcoffee 	XJQPNPPP
Fcoffee so	UKPPPPPP
Fcoffee with	NURPLPPP
Fcola ^	NMVPOPPP
Fcold 	UNNPPPPP
Fcold ^	LPUPPPPP
Fcold _	NVNPNPPP
Fcoleslaw ^	OWNPLPPP
Fcombo 	JTPPSPPP
Fcombo ^	KPPPUPPP
Fcomfort 	VONPNPPP
Fcompose 	LTPPPPPP
Fcon 	VPOPLPPP
Fconsomme ^	OTNPPPPP
Fcook in	MPNPUPPP
Fcooked ,	KOWPPPPP
Fcooked , with	NPKPXPPP
Fcooked ^	MOVPNPPP
Fcooked in	^OHPLPPP
Fcooking 	OOMPVPPP
Fcooky 	SNNPQPPP
Fcool 	XMNPNPPP
Fcored and	MPTPPPPP
Fcorn ,	PORPNPPP
Fcorn and	OKYPLPPP
Fcorn on the	PWIPQPPP
Fcornbread ^	PTRPJPPP
Fcovered in	WPNPLPPP
Fcracked 	UMPPNPPP
Fcracked ^	TPNPNPPP
Fcracker and	PSJPSPPP
Fcrackling 	WLOPNPPP
Fcranberry and	TKOPRPPP
Fcrazy 	MQUPMPPP
Fcream and	NRSRLPPP
Fcream of	LRPPQPPP
Fcream of the	VNNPNPPP
Fcream or	PLNPWPPP
Fcreaming 	LOUPPPPP
Fcreamy 	TKSPPPPP
Fcreme 	PMRPRPPP
Fcreme ^	OOMPTPPP
Fcrinkle 	NWNPNPPP
Fcrisp 	YMOOOOOO
Fcrisp ^	NQOOTPOP
Fcroissant ,	PNTPMPPP
Fcrouton 	OULQOPPP
Fcrouton and	PKUPPPPP
Fcrumbled ^	NOVPLPPP
Fcrunch ^	OPNPTPPP
Fcrunchy 	XNNPNPPP
Fcrushed 	LSSPNPPP
Fctr 	MSPPPPPP
Fcu 	KUPPPPPP
Fcubed ^	OPVPKPPP
Fcup 	MRNPXOLO
Fcup of	PNPPOUOP
Fcupcake so	KUPPPPPP
Fcurd ^	NUOPOPPP
Fcurtido ^	NTOPPPPP
Fcustard 	ULSPLPPP
Fcut 	KQVPOPPP
Fcutlet 	OPKPVPPP
Fcutting 	VLOPOPPP
Fd 	WLPPMPPP
Fdabba 	TLPPPPPP
Fdahi ^	OWLPNPPP
Fdai 	VOOPLPPP
Fdaikon 	POUPLPPP
Fdairy 	OOMPUPPP
Fdal and	SPMPQPPP
Fdanish 	TLPPPPPP
Fdanmuji ^	NTPPNPPP
Fdarjeeling ^	LVPPOPPP
Fdashi ^	LOUPPPPP
Fdauphinoise ^	OUNPNPPP
Fday 	KNVPQPPP
Fdecadent 	TLPPPPPP
Fdeep 	UIPPRPPP
Fdemi 	PKSPSPPP
Fdense 	TMPPPPPP
Fdessert 	SMPPPPPP
Fdiced 	MRRPOPPP
Fdidnt 	\\LMOLPPP
Fdiet ^	OOLPVPPP
Fdiluted with	WPNPKPPP
Fdinner ^	WPOPLPPP
Fdip 	SKPPSPPP
Fdip ^	QLNPUPPP
Fdipped in	\\ONPHPPP
Fdirty 	NTPPOPPP
Fdog 	MPPPTPPP
Fdomino 	KUPPPPPP
Fdouble 	KNUPSPPP
Fdouble ,	IWPPPPPP
Fdragon 	MVPPMPPP
Fdrained ^	LPSPQPPP
Fdrank 	UNPPNPPP
Fdrawn 	KVPPPPPP
Fdressed in	UPMPNPPP
Fdressing ^	NNPNWPPP
Fdried 	LQRPSPPP
Fdried ^	NOVPMPPP
Fdrink 	KOPPWPPP
Fdrink ^	LPPPTPPP
Fdripping with	SPPPMPPP
Fdrop 	PPOPUONP
Fdrumstick and	PNMPUPPP
Fdry 	ITSPQPPP
Fdry ^	SOQPMPPP
Fdumpling 	POLPUPPP
Fdurian ^	PKOPVPPP
Fduring 	SPOPNPPP
Fearly 	TLPPPPPP
Featen 	VPNPMPPP
Fedamame and	PUMPNPPP
Feel on	LPVPNPPP
Fegg ,	PNPQSOOO
Fegg , madewith	PPJPVPPP
Fegg in	YLKMRPPP
Fegg on	VKOPPPPP
Fegg with	PIVPRPPP
Feggnog ,	MSPPPPPP
Feggplant 	PLVPOPPP
Felevense 	UKPPPPPP
Fenergy 	OOPORVIR
Fenergy ) ,	PPOPONWM
Fenergy ,	QOOPNLXO
Fenergy ^	NOOOONSU
Fenglish 	NSNPSPPP
Fenrobed in	XNOPLPPP
Fespresso 	PMSPPPPP
Fextra 	[MKOQOOO
Fextra ^	TPNPNPPP
Fezme 	NTOPOPPP
Ffage 	PLTPPPPP
Ffarm 	KSPPRPPP
Ffarmer 	JSTPPPPP
Ffastfood ,	OPLPUPPP
Ffat 	SMMQRPPP
Ffat ^	NNORTPPP
Ffeather 	SMPPPPPP
Ffever 	KSTPOPPP
Ffiber 	KUPPPPPP
Ffiber ^	RMPPQPPP
Ffig and	NLXPNPPP
Ffigure 	VPOORMNO
Ffilled 	HPPPYPPP
Ffilled , with	IPPPWPPP
Ffilled with	^MMOIPOP
Ffillet ,	PTQPPLPP
Ffillet of	NMPPPVPP
Ffilling 	SPPPNPPP
Ffilling and	TPOPNPPP
Ffilo 	NNUPOPPP
Ffinely 	LPVPNPPP
Ffish 	OVJPRPPP
Ffish ,	PNUPMPPP
Ffishcake and	PKVPPPPP
Ffiveguy 	MSPPPPPP
Ffizzy 	UKQPOPPP
Fflake and	PQNPQPPP
Fflaked 	PVMPNPPP
Fflaky 	UIRPPPPP
Fflatbread and	PUKPPPPP
Fflavored 	LOIP]PPP
Fflavored ^	YPJPNPPP
Fflaxseed 	PSPPMPPP
Ffloss 	POVPLPPP
Fflour 	PLUPPPPP
Ffluffy 	XJOPOPPP
Ffoam 	UKPPPPPP
Ffocaccia 	PUPPLPPP
Ffood 	JNPPXPPP
Ffor 	VOOPMPPP
Ffor the	TMPPPPPP
Ffortune 	LXOPNPPP
Ffragrant 	ULPPPPPP
Ffree 	WIOPSPPP
Ffresh 	QPTPLPPP
Ffresh ^	PPJPVPPP
Ffried 	KUPQSOOO
Ffried ^	WOLPPPPP
Ffried in	UOQPLPPP
Ffrite 	OUOPMPPP
Ffrittata 	OMPPUPPP
Ffrm 	UOMPNPPP
Ffrom 	ONRPSPPP
Ffrom the	\\ONPGPPP
Ffrosted 	LUQPNPPP
Ffrothy 	WIPPPPPP
Ffruit ,	PMNPUPPP
Ffruit and	LTPPPPPP
Ffruit or	PNNPTPPP
Ffudge 	TLKPUPPP
Ffudgy 	ULPPPPPP
Ffull of	[LOPJPPP
Fgalbi ^	SSKPPPPP
Fgao 	NPVPLPPP
Fgao ^	KPRPSPPP
Fgaram 	VMOPMPPP
Fgarden 	LUOPQPPP
Fgarlicky 	TLPPPPPP
Fgate 	VMOPNPPP
Fgelato ^	OMQPTPPP
Fgeorgia 	UPNPNPPP
Fginger and	SLSPOPPP
Fgingerbread 	LTPPPPPP
Fgirl 	TLPPPPPP
Fgizzard ^	MRSPMPPP
Fglass of	KSOPNVOO
Fglenfiddich 	KUPPPPPP
Fglutinous 	PLUPPPPP
Fgochujang and	PLTPPPPP
Fgolden 	SNRQMPPP
Fgomen ^	MVOPNPPP
Fgooey 	ULPPPPPP
Fgoreng 	OOOPUPPP
Fgraham 	PJSPSPPP
Fgrande 	NNPPPWNP
Fgrande ^	OPOPNOVO
Fgranola 	MWMRMPPP
Fgrated 	NSQPNPPP
Fgravy ,	OOMPUPPP
Fgravy ^	OQMQSPPP
Fgraze 	LTPPPPPP
Fgreek 	MVRPMPPP
Fgreen and	PSKPRPPP
Fgrilled 	KUTPMPPP
Fgrilled with	VOLPPPPP
Fgruyere 	POLPVPPP
Fgruyere and	PNUPNPPP
Fguacamole 	QLNPVPPP
Fguacamole ^	RQRPKPPP
Fguava 	OPMPTPPP
Fgujju 	LTPPPPPP
Fgula 	NLUPRPPP
Fhad 	YMOPMPPP
Fhalf 	VLNPRPPP
Fhalfsugar with	LPTPPPPP
Fham 	RLPQQPPP
Fham ^	OQJQTPPP
Fhandful 	OPPPKWPP
Fhandful of	MNPPPVPP
Fhangover 	VPMPMPPP
Fharmless 	MSPPPPPP
Fhas 	VONPNPPP
Fhash 	UMNPPPPP
Fhashbrown 	QULNOPPP
Fheaped with	VPPPNPMP
Fhearty 	QLSPPPPP
Fhei 	QSPPLPPP
Fher 	XKPPOPPP
Fherb 	SJRPQPPP
Fherby 	UKPPPPPP
Fherring and	NUMPPPPP
Fhigh 	OOOPTOPP
Fhint 	PWPPOKOP
Fhis 	XJPPOPPP
Fhoisin ,	PJVPPPPP
Fhokkaido 	LSPPQPPP
Fholy 	MOUPPPPP
Fhome 	MWOPMPPP
Fhomemade ^	NOMPWPPP
Fhomemade _	VJPPPPPP
Fhoney 	QMNPTPPP
Fhoney and	RORPMPPP
Fhoneycomb ^	OLRPSPPP
Fhorseradish 	NSOPPPPP
Fhorseradish ^	OSQPMPPP
Fhot _	NVOPNPPP
Fhotdog 	SKQORPPP
Fhummus and	LTRPNPPP
Fi 	VOOOOOOO
Ficecream ^	OUNPNPPP
Ficed 	KSPPTOPP
Ficed ,	LOWPOPPP
Ficed _	OVLPPPPP
Ficed with	VNOOOPPP
Ficing 	LUQPNPPP
Ficing ^	MLTRRPPP
Ficing on the	VMNPOPPP
Fie 	VNOPNPPP
Fim 	TOPOOPPP
Fincl 	UOOPMPPP
Fincluded ^	TPPPLPPP
Fingredient 	TOLPRPPP
Finnocent 	LTSPMPPP
Finside 	KUPPPPPP
Finside ^	WPOPJPPP
Fitem 	SOOPLVMP
Fits 	VNOPNOPP
Fjacket 	OMOPVPPP
Fjam 	OPNPVPPP
Fjam and	PUMPOPPP
Fjam on the	TLPPPPPP
Fjasmine 	PTKPRPPP
Fjeera 	OUKPQPPP
Fjeonju 	KQSPPPPP
Fjerseymike 	WIPPPPPP
Fjo 	VLOPOPPP
Fjr 	RSOPLPPP
Fjuice 	TPLOQPPP
Fjuice ^	QJQRQPPP
Fjuicy 	YHOPPPPP
Fjumbo 	PTRPPKOP
Fjust 	WNNPNPPP
Fkadala 	PVPPJPPP
Fkala 	OOWPKPPP
Fkale 	RTLPMPPP
Fkale ,	ONTPPPPP
Fkale and	PLUPOPPP
Fkamaboko and	OPSPNPPP
Fkat ,	UOMPPPPP
Fkaya 	QOSPMPPP
Fkcal ^	YNOLOPPP
Fkesar ^	NPUPMPPP
Fkey 	OOTPNPPP
Fkimchi 	RUPPJPPP
Fkimchi ^	PTIPSPPP
Fkinako ^	OTQPLPPP
Fkind ,	VPPPJPPP
Fkingfish 	MOUPOPPP
Fkkakdugi ^	PTLPPPPP
Fkombu ^	PMSPPPPP
Fkonbini 	LUOPPPPP
Fkopi 	QTMPNPPP
Fkorean 	NZKPMPPP
Fkrispykreme 	ORPPPPPP
Fkuah 	PVLPNPPP
Fl :	WOPPPLOP
Fl ^	OPPPLPUP
Flamb 	MNYPMPPP
Flamb and	QPOPPPPP
Flap 	QKTPPPPP
Flarge 	LSOPLOUR
Flasagna 	KTOPRPPP
Flast 	UNNPOPPP
Flatte ^	OSMPQPPP
Flayer 	LPPPVPPP
Flayer ^	VPOPKPPP
Flayer of	[OMPKPPP
Flayered with	WOOPLPPP
Flayover in	ULPPPPPP
Fleaf 	RQUPKNOP
Fleaf ^	OUOORPMO
Flean ,	PPVPJPPP
Flean ^	NPLPWPPP
Fleek 	PMMPUPPP
Fleftover 	]ILPOPPP
Flemonade ^	OKSOTPPP
Flemongrass 	MNTPPPPP
Flemuni 	VLNPPPPP
Flentil 	NPNPTPPP
Fless 	IPZPMPPP
Flevel 	TOUPOMMP
Flife 	ULOPPPPP
Flight ,	TLMPSPPP
Flight ^	MPPPSPPP
Flight or	OPKPVPPP
Flightly 	LQSPQPPP
Flimau 	PSMPPPPP
Flime 	QMKPWPPP
Flime and	PSQPMPPP
Flittle 	WMPPONOP
Floaded 	MTRPNPPP
Floaded with	WONPMPPP
Flol ^	SPPPMPPP
Flondi ^	LVPPOPPP
Flondon 	MTPPPPPP
Flong 	KPTPQPPP
Flot of	XOKPNPPP
Flotus 	QNTPMPPP
Flouisa 	KUPPPPPP
Flowfat 	KSUPMPPP
Flowfat (	OPKPWPPP
Flowsalt ,	PPMPSPPP
Flowsugar 	MPUPOPPP
Flowsugar , madewith	PPMPTPPP
Flox 	OVMPNPPP
Flox and	PTNPOPPP
Flunch 	TNOPQPPP
Fluscious 	UKPPPPPP
Fm 	UOOPMPPP
Fm ^	YOMPLPPP
Fmackerel 	OPTPLPPP
Fmade with	ZONPIPPP
Fmadeleine 	VJPPPPPP
Fmakan 	UKPPPPPP
Fmanner 	KUPPPPPP
Fmargarine ^	PKNPVPPP
Fmargherita ^	PLSPQPPP
Fmarigold 	KUPPPPPP
Fmarinara 	OWNPMPPP
Fmarinated in	VPKPOPPP
Fmarmalade ^	NUOPOPPP
Fmarmite ^	PUOPLPPP
Fmarshmallow 	PPTPLPPP
Fmarshmallow ^	MSLSPPPP
Fmasala and	PPJPVPPP
Fmascarpone ^	PUKPPPPP
Fmascarpone and	NNTPPPPP
Fmash and	NRNPRPPP
Fmasin 	OONPTPPP
Fmatcha 	MNQPTPPP
Fmatcha ,	RLVPMPPP
Fmattha ^	PULPOPPP
Fmeal 	VKOPQPPP
Fmeal ^	MPPPTPPP
Fmeal with	JPPPWPPP
Fmeat ,	ONLPXPPP
Fmeat ^	SOMPRPPP
Fmeatball ^	ONOPTPPP
Fmedium 	KPRPPUOO
Fmedium ^	PPMPKPYP
Fmedium _	VPOPNMOP
Fmedium with	PPWPOOJP
Fmei 	TPNPNPPP
Fmelon 	QKUPOPPP
Fmelting 	UMPPOPPP
Fmexican 	MVKPRPPP
Fmicrowave 	JUPPQPPP
Fmike 	OPTPMPPP
Fmild ^	MOTPPPPP
Fmilk ,	OVKQPPPP
Fmince 	QNNPSPPP
Fmince ^	WOMMOPPP
Fminced 	LQTOROPP
Fminestrone and	LTPPPPPP
Fmini 	KXOOQNQO
Fmini ,	PONPMPVP
Fminus the	YONPKPPP
Fminute 	JVOPQPPP
Fmirchi 	PXLPMPPP
Fmisir 	ORRPMPPP
Fmiso 	NVMPPPPP
Fmixed ^	UPLPOPPP
Fmocha ^	PNMPVPPP
Fmomo 	QOUPKPPP
Fmomo and	WKOPPPPP
Fmon 	TLPPPPPP
Fmoong 	OPVPKPPP
Fmore 	SLTPOPPP
Fmr 	ULPPPPPP
Fmrs 	WKOPPPPP
Fmtr 	LTPPPPPP
Fmuffin 	ULMPRPPP
Fmugful of	ULPPPPPP
Fmulberry 	TOOPOPPP
Fmultigrain 	MRQOQPOP
Fmum 	TLPPPPPP
Fmunchy 	TLPPPPPP
Fmuscat ^	LSUPMPPP
Fmushroom 	PMQPSPPP
Fmushy 	PTMPPPPP
Fmustard 	RQNPOPPP
Fmustard and	PLVPOPPP
Fmutton 	SMTPMPPP
Fmy 	XLPOOOOO
Fnacho ,	VJPPPPPP
Fnana 	JUSPNPPP
Fnasi 	NVOPMPPP
Fnatto 	MUPPNPPP
Fnear 	UOOPMPPP
Fneep 	PUOPMPPP
Fnegi ^	LPUPNPPP
Fnest 	YJOPOPPP
Fnewton ^	UONPOPPP
Fnip of	TLPPPPPP
Fno 	SPOOTNNO
Fno _	TPPPLPPP
Fnondairy 	NOKPYPPP
Fnonfat 	OTROMOOP
Fnonfat with	KPSPRPPP
Fnt \$	TPMPOPPP
Fnut ^	RLNOUPPP
Fnutty 	UKPPQPPP
Foat ^	OMUPOPPP
Foat and	PSQPMPPP
Foatmeal 	QPMOSPPP
Foatmeal with	NSOPQPPP
Foaxaca 	OMTPPPPP
Foctopus 	MOVPNPPP
Foff the	UOPPMPPP
Foffal 	POUPLPPP
Foffice 	VKOPPPPP
Foh and	UOOPMPPP
Foil ^	QNKPVPPP
Foil and	PNUPNPPP
Fonion ,	PMQPRPPP
Fonly 	VMOPOPPP
Forange ,	PRTPJPPP
Forchard 	VLNPOPPP
Forder 	VPOPNNOP
Forder #	UPPPPLPO
Foriginal with	JPSPSPPP
Fother 	LPOPVPPP
Fover 	WPSPFPPP
Fp 	UMOPOPPP
Fpack of	NNPPLTTP
Fpacket 	SNOPTPMP
Fpan 	HWQPPPPP
Fpancake ^	QPLOTPPP
Fpandan 	OOVPLPPP
Fpanini ^	QLNPUPPP
Fpapad 	PWOPJPPP
Fpapaya 	OSOPPPPP
Fparmesan ^	NWOONPPP
Fpart 	LSQPQPPP
Fpassionfruit ^	PMWPLPPP
Fpasta 	SMPPQPPP
Fpasta ^	NKQPWPPP
Fpasta and	PUOPMPPP
Fpastry 	SPJPTPPP
Fpatty ,	RPJPUPPP
Fpav with	POQPPPPP
Fpayday 	VNNPOPPP
Fpea 	TIQPSPPP
Fpea ^	OULPPPPP
Fpea in	UMOPPPPP
Fpeach 	QKUPOPPP
Fpeanut ^	PRORMPPP
Fpear and	NMQPTPPP
Fpeel 	JPRPTPPP
Fpeel ,	MPVPNPPP
Fpeel ^	JPQRSPPP
Fpeeled , madewith	PPLPUPPP
Fpeeled ^	NOVPMPPP
Fpeeled and	NPUPMPPP
Fpepero 	LTPPPPPP
Fpepper 	UNKPRPPP
Fpepper and	OKZPLPPP
Fpepperoni ,	QOKPUPPP
Fpepperoni ^	PLWPNPPP
Fpepsi 	OTPPMPPP
Fperfectly 	ULPPPPPP
Fperinaise ^	MUQPMPPP
Fpetit 	PVPPKPPP
Fphulka ^	MTPOPPPP
Fpickle 	PVLPOPPP
Fpickled 	LRSPQPPP
Fpiece 	VPPPMOOP
Fpig 	NTPRLPPP
Fpig in	LRRPPPPP
Fpigeon 	NONPUPPP
Fpillowy 	XJOPPPPP
Fpink ,	TMPPPPPP
Fpint of	MNPPPVPP
Fpiping 	TMOPOPPP
Fpistachio ^	PRSPKPPP
Fpita with	OLWOOPPP
Fpizza ^	SKQOQPPP
Fplain 	FYTPNPPP
Fplain ^	YMOPMPPP
Fplain and	VPLPNPPP
Fplant 	QOMOUOOO
Fplate 	ORPPQMSO
Fplate :	PPOPUOMP
Fplate with	OPPPVPLP
Fpod ^	JPUPQPPP
Fpod of	WIPPPPPP
Fpodded ^	NNTPPPPP
Fpoint 	VLPPOPPP
Fpolenta ^	OUNPNPPP
Fpomegranate 	OUOPMPPP
Fpopper ^	NVNPNPPP
Fpopping 	NPNPTPPP
Fpork ,	ORLPSPPP
Fpork ^	PLVPNPPP
Fpork and	NOTPQPPP
Fport ^	TMOPPPPP
Fportion ^	LPPPPPUP
Fpot 	QROPVMLO
Fpot ^	OONPMPWP
Fpot of	NNPPNXOO
Fpotato and	PPUOKPPP
Fpowder 	OOMPUPPP
Fpret 	KWPPPPPP
Fprof 	TLPPPPPP
Fprotein 	SOKPUPPP
Fprotein ^	KPOPVPPP
Fpu 	NUOPNPPP
Fpudding 	XLOPNPPP
Fpuerto 	NPNPUPPP
Fpulao 	TJPPRPPP
Fpumpernickel ^	PLPPSPPP
Fquartered ^	OPVPKPPP
Fquartersugar 	OPUPMPPP
Fquartersugar ^	NPUPNPPP
Fraisin ^	PKQPUPPP
Framekin of	UKPPPPPP
Framen 	RKPPSPPP
Frasam 	PVOPLPPP
Frasher 	ZIMPPPPP
Fraw 	KVRPOOPP
Fraw ,	PPQPPPPP
Fready 	HTSPRPPP
Freally 	VMNPPPPP
Fred 	OLUPROOO
Freducedfat ^	PPJPWPPP
Freese and	VLNPPPPP
Frefried 	NUNPPPPP
Fregular 	NSSPMNPP
Fregular ,	NOTPNOQO
Fremoulade and	OVLPPPPP
Fremoved ^	LPPPTPPP
Frestaurant ,	RNMPTPPP
Frestaurant ^	SOLPRPPP
Frhubarb 	PTOPNPPP
Frib and	ONUPNPPP
Frice 	QTQOMOOO
Frice +	PPLPTPPP
Frice _	[KKPNPPP
Frice and	PXPOJPPP
Frice with	LOOPWPPP
Fring 	OPPPUOMP
Frinsed 	MPUPNPPP
Frinsed ^	OPUPMPPP
Fripe 	XKNPQPPP
Frisotto 	MSPPQPPP
Froasted 	KTNOWOOO
Froasted ^	POWPJPPP
Froe 	OPUPLPPP
Froll 	RMJPXPPP
Froll and	PTMPOPPP
Froll of	YGPPPPPP
Frolled 	RKRPRPPP
Frolled ^	TPMPOPPP
Frolled in	TPMPOPPP
Frolled with	TPNPNPPP
Fromaine 	YJQPLPPP
Froot 	LRQPRPPP
Frose ,	PPTPLPPP
Froti 	SNOPQPPP
Froti ,	PRRPMPPP
Froti ^	PXJPOPPP
Froti and	PSMPPPPP
Froti with	OOTPOPPP
Froux 	LPTPPPPP
Frow 	VPPPMNPP
Fruby 	VNOPNPPP
Frutabaga ^	OUOPMPPP
Frutabaga and	POTPMPPP
Fs 	UMPPNPPP
Fsabja 	NMUPOPPP
Fsabzi ^	PLOPVPPP
Fsaffola 	LTPPPPPP
Fsage ^	QNVPKPPP
Fsalad 	NUMPQPPP
Fsalad ,	PXLPNPPP
Fsalad and	PVMPMPPP
Fsalad with	MMOPVPPP
Fsalmon and	MPWPMPPP
Fsalmon on	PLTPPPPP
Fsalsa and	PRKPSPPP
Fsalsa on the	PTLPPPPP
Fsalt ^	QQJPTPPP
Fsalted 	MNTPRPPP
Fsambal ^	OSTPJPPP
Fsan 	TMMPRPPP
Fsandwich ^	PMOPUPPP
Fsardine 	LTPPPPPP
Fsardine on the	VJPPPPPP
Fsauce ,	QKPPVPPP
Fsauce ^	OMORSPPP
Fsauerkraut 	LVPPNPPP
Fsauerkraut ^	NVMPOPPP
Fsausage and	NNWOOPPP
Fsausage in	OIWPQPPP
Fsauteed 	SUJPNPPP
Fsaw 	TOPPNPPP
Fscallion ^	PKVPPPPP
Fschmear of	ULPPPPPP
Fscooped with	OOTPNPPP
Fscrambled , or	PPLPTPPP
Fsea ^	WNMOOPPP
Fseared 	MTPPPPPP
Fsecond 	RMPPRPPP
Fseed 	POLPUPPP
Fseed of	VJPPPPPP
Fsemi ^	NMUPPPPP
Fseparately ^	UPPPLPPP
Fserving of	OMPPPUPP
Fset 	JNOPZPPP
Fset with	WPOPKPPP
Fshady 	UKPPPPPP
Fshaped 	QMOPTPPP
Fshatteringly 	TMPPOPPP
Fshell ^	FPRRUPPP
Fshell with	VPOPKPPP
Fshelled 	LRRPPPPP
Fshelled ^	OOUPLPPP
Fshepherd 	NNSPRPPP
Fshort 	SLOPRPPP
Fshort and	UONPOPPP
Fshot 	PPOPWLOP
Fshredded 	NSSPMPPP
Fshrimp 	NQQPRPPP
Fshrimp ,	PNXPLPPP
Fshrimp ^	QMPPSPPP
Fside of	VNNPNQOO
Fsilky 	WJPPPPPP
Fsimmered in	WPNPLPPP
Fsimmered with	VPNPMPPP
Fsixinch with	PPOPKPVP
Fsizzling 	WLNPPPPP
Fskin 	MOVPOPPP
Fskin ,	MPNPUPPP
Fskin ^	HPPUTPPP
Fskinless 	OOMUOPPP
Fskinless ^	NOLWPPPP
Fskinless with	MPPUNPPP
Fskinon ,	OPLPVPPP
Fskip the	WLOOPPOO
Fskipped the	VNOPOOPP
Fskyr 	LWOPNPPP
Fslaw and	PSMPPPPP
Fsleigh 	LPPPTPPP
Fslice 	NPOPVKSP
Fslice ^	MPPPRPRP
Fslice of	MLPPO[NP
Fsliced 	PSRPLPPP
Fslimfast ^	PPLPTPPP
Fslow 	TSNPMPPP
Fsmall 	PQPONRMS
Fsmall ^	MPPPIOYR
Fsmashed 	NVNPMPPP
Fsmoked 	MRTOPOOP
Fsmoky 	TISPPPPP
Fsnap 	TKQPPPPP
Fsoaked in	UPOPMPPP
Fsoda ^	PKUOQPPP
Fsoft 	QMUPNPPP
Fsoft ^	TPKPRPPP
Fsoftened ^	PPTPLPPP
Fsome 	XMNPOPPP
Fsoup 	VNNQNPPP
Fsoup ^	MNOQUPPP
Fsoup madewith	VMPPMPPP
Fsoup with	NQTOOPPP
Fsouth 	KUPPPPPP
Fsoy ^	PLVPOPPP
Fspaghetti ^	PMMPWPPP
Fspear ^	OPPPUPMP
Fspice 	ULPPOPPP
Fspiced 	UIRPPPPP
Fspicy with	LPVPOPPP
Fspinach ,	PPOPQPPP
Fsplash of	PPPPOUMP
Fsponge 	SMSPMPPP
Fspray of	TLPPPPPP
Fspread 	IRPPUPPP
Fspread ^	LPTPQPPP
Fspread and	MPPPTPPP
Fspread with	YOOPIPPP
Fsprinkle 	OVPPONPP
Fsquare ^	SPPPRPLO
Fsquash 	NNOPUPPP
Fsqueezed 	VNNPNPPP
Fsriracha ^	PUOPMPPP
Fstale 	KPVPPPPP
Fstarbuck 	QPPPOPPP
Fsteamed 	KZNPNOPP
Fsteamed ,	NPTPNPPP
Fsteamed ^	ONVPMPPP
Fsteamed with	VPNPMPPP
Fsteaming 	WIPPPPPP
Fsteeped in	UPNPNPPP
Fstew 	PKOPVPPP
Fstew ^	SMMOSPPP
Fstewed 	MWOPNPPP
Fstewed with	NONPTPPP
Fstick 	POOPVPNP
Fstill 	ZMLPLPPP
Fstir 	WPNPLPPP
Fstirfry 	PTPPMPPP
Fstirfry ^	QLOPUPPP
Fstirfry with	UQOPLPPP
Fstomach 	UPRPIPPP
Fstone ^	KNUSPPPP
Fstoned ^	OPUPLPPP
Fstore ^	WLOPOPPP
Fstrawberry 	LNSPTPPP
Fstrawberry ,	PSNPPPPP
Fstrip of	UOOPLRPP
Fstroopwafel 	NTPPNPPP
Fstudded with	RPOPOPPP
Fstuffed 	KTNPSPPP
Fstuffed with	VPMPNPPP
Fstyle with	KPPPUPPP
Fsu 	LVNPPPPP
Fsub 	UMPPOPPP
Fsub ^	PLUPOPPP
Fsubway 	KVPPPPPP
Fsubway ^	WMOPOPOP
Fsucculent 	TMPPPPPP
Fsugar on	PSSPIPPP
Fsugarfree 	MPSQPPPP
Fsugarfree (	OOLPVPPP
Fsugarfree _	NVKROPPP
Fsugarfree with	JPWPOPPP
Fsummer 	PURPJPPP
Fsun 	TLSPOPPP
Fsunday 	UMOPOPPP
Fsundried 	PLRPSPPP
Fsuper 	JVQPOPPP
Fsurf and	LTPPPPPP
Fsushi and	LTPPPPPP
Fsushi but	SMPPPPPP
Fsweet ,	WLNPPPPP
Fsweet and	LTWPKPPP
Fsweetened with	WOIPRPPP
Fsyrup 	TOJRQPPP
Ft 	VKNPRPPP
Ftablespoon 	OPOPMTQP
Ftabouli 	PSRPKPPP
Ftajin 	OVOPLPPP
Ftajin and	PVJPPPPP
Ftake 	JSPPSPPP
Ftall 	LOPPNWRP
Ftamarind 	PULPPPPP
Ftandoori 	MNUPOPPP
Ftangy 	WKOPPPPP
Ftart ,	UMPPOPPP
Ftawa 	ISPPTPPP
Ftea 	UKNPSPPP
Ftea :	UKPPPPPP
Ftea and	HVPPQPPP
Ftea with	KXOPOPPP
Fteh 	PTMPOPPP
Ftelur 	PWNPKPPP
Ftempeh ,	PMSPPPPP
Ften 	OKSPRPPP
Ftender 	VONPPOPP
Fteriyaki 	LOTPRPPP
Fthick 	OSSOSJOO
Fthickened with	VPNPLPPP
Fthigh 	MRSPOPPP
Fthigh and	POTPNPPP
Fthin 	RSROQJPO
Fthin ^	OPPPUPLP
Fthum 	PTPPMPPP
Fting ^	LUOPPPPP
Ftip 	LQUPOPPP
Ftip ^	UNOPOPPP
Fto 	WONONPPP
Ftoast .	UKPPPPPP
Ftoast and	NWKPPPPP
Ftoast with	LPOPVPPP
Ftoasted 	FUTPQPPP
Ftoasted , with	OOWPKPPP
Ftoasted ^	WOMPNPPP
Ftoasted with	MPTPPPPP
Ftoasty 	YHOPPPPP
Ftoffee 	QLRPPPPP
Ftoffee ^	POUPMPPP
Ftofu 	QMQPQPPP
Ftomato or	POOPSPPP
Ftopped with	UOMPRPPP
Ftopping ,	LRPPSPPP
Ftopping ^	IPSRRPPP
Ftorn ^	PPVPKPPP
Ftortilla ^	PMQPSPPP
Ftotal ^	VOOPMPPP
Ftouch the	VPPPOLOP
Ftricep 	TLPPPPPP
Ftriple 	JSRPQPPP
Ftteokbokki 	NWJPQPPP
Ftully 	JVPPPPPP
Ftuna 	NSTOMOOO
Ftuna in	OJVPPPPP
Fturkey 	MXPPLPPP
Fturkey ,	NMVPOPPP
Fturkey ^	VOLPNPPP
Fturkish ^	NOPPTPPP
Ftwice 	IWPPPPPP
Ftwining 	LTPPPPPP
Fume 	OQTPLPPP
Funcooked ^	NOTPOPPP
Funder 	TOOPMPPP
Funsweetened 	LUOQOPPP
Funsweetened ,	PPNPRPPP
Funsweetened ^	NPSPOPPP
Fup ^	MPPPSPPP
Fupper 	LUPPPPPP
Fvanilla 	OSNPROPP
Fvanilla ^	MQPPSPPP
Fvanilla with	KPVPPPPP
Fvegan 	IRRPSPPP
Fvegetable (	PNOPTPPP
Fvegetable ,	PIOPYPPP
Fvegetable ^	PMQPSPPP
Fvegetable and	PTOPMPPP
Fvegetable with	PPVPJPPP
Fvegetarian 	MVOPOPPP
Fvelvety 	TLPPPPPP
Fvibe 	NPOPTPPP
Fvitagen ^	MTPPOPPP
Fwafer 	ORTPLPPP
Fwaffle 	RNLPTPPP
Fwas 	XNOPKPPP
Fwashed and	LPTPPPPP
Fwater 	TKLPUPPP
Fwater ,	LROPTPPP
Fwater ^	POTONPPP
Fwater and	PLWPNPPP
Fwatermelon 	TLQPOPPP
Fwe 	VOOPLPPP
Fwedge 	OWPPNLPP
Fwedge of	NKPPPXPP
Fweighed 	UOOPMPPP
Fweight ,	TPPPMPPP
Fwent 	TNPPOPPP
Fwheat ,	PPUPKPPP
Fwheat ^	LOSPRPPP
Fwheat with	OPUPLPPP
Fwhey ^	PJTPSPPP
Fwhich 	UPOPMPPP
Fwhile 	UPOPMPPP
Fwhipped 	JRUPROOO
Fwhite 	MRSOROOO
Fwhite ^	NMOPVPPP
Fwhiz and	NPTPNPPP
Fwhole 	RRPOPLRO
Fwhole ^	LPWPQPLP
Fwhole or	PPMPUOPP
Fwholefood 	SLPPQPPP
Fwholemeal 	KUTPNOPP
Fwholemeal ,	PNLPXPPP
Fwholemeal ^	RMUPMPPP
Fwholesome 	VJPPPPPP
Fwide 	MPUPOPPP
Fwife 	LQOPVOPP
Fwine 	UKMPTPPP
Fwithout the	WONOMPPP
Fwiv 	UNOPNPPP
Fwow 	KTPPQPPP
Fwrap ^	TLOPQPPP
Fwrapped in	TOOPNPPP
Fwth 	VNOPNPPP
Fxiao 	VNMPOPPP
Fy 	VPLPNPPP
Fyam 	PLUPOPPP
Fyee 	UOQPKPPP
Fyellow 	JSZPJPPP
Fyellow ^	PPKPUPPP
Fyerba 	JSSPPPPP
Fyoajung ^	UOPPLPPP
Fyogurt 	LOROUOOO
Fyogurt and	NUOOPPPP
Fyoutiao 	ONUPNPPP
Fyoutiao ^	OXNPKPPP
Fyupdduk 	LTPPPPPP
Fzero ^	LPLPXPPP
Fzesty 	SMPPPPPP
Fzi 	VLOPOPPP
Fzone 	UNOPOPPP
Fzucchini ^	POSPNPPP
F\u4e1d ^	NPMPUPPP
F\u51bb\u67e0\u8336 	PVMPMPPP
F\u5206 	OPLPUPPP
F\u5364\u86cb ^	PTNPNPPP
F\u5473 	NONPTPPP
F\u5473 ^	OPLPUPPP
F\u5473\u589e 	MTPPPPPP
F\u5634\u8fb9\u8089 ^	PTNPMPPP
F\u5929\u6c14\u597d\u51b7 ^	TOPPMPPP
F\u5976 	NPOTOPPP
F\u5988\u5988 	UKPPPPPP
F\u5c0f\u9f99\u867e 	XKPPMPPP
F\u62cc\u996d ^	PUPPLPPP
F\u663c the	UKPPPPPP
F\u73cd\u73e0 ^	PSNPOPPP
F\u751c 	MUOPOPPP
F\u7c89 ^	MOPPTPPP
F\u7f8e\u4e43\u6ecb ^	LPPTPPPP
F\u8584\u8106 ^	LPSSNPPP
F\u8d70 	UOOPMPPP
F\u8d70\u8471 ^	LOOWNPPP
F\u91cc 	VONPMPPP
F\u98df\u3079\u3061\u3083\u3063\u305f ^	UOPPLPPP
F\u98df\u5497 	VNOPMPPP
F\u997c ^	NTOPPPPP
F\u9985 ^	VONPMPPP
F\u9999 _	MPPTPPPP
F\u9ed1 _	LTPPPPPP
F\ub9db 	MPNPUPPP
F\uc57c\uc2dd 	SMPPPPPP
G #0.002 	VNPPOOPP
G #0.04 	UNPPOOPP
G #0/00 	PMQOPVNO
G #0/00 ^	NOOONOUS
G #01 	NNPOOWOO
G #01 colon	UPPPPOLP
G #01 comma	OOPPOPSP
G #01 stop	YOPPPHPP
G #01 with	TPPPOLQP
G #01size 	NNPPPUOP
G #01size comma	PPPPPNSP
G #02 	MOPOOWOO
G #02 colon	QQPPUJPP
G #02 comma	UPPPNLSP
G #02 stop	YPPPPOJP
G #02 with	OPPPRIXP
G #02size 	ONPPOUPP
G #03 colon	YNPPOLOP
G #03 comma	RPPPOKUP
G #03 with	MPPPOMXP
G #04 colon	XNPPOMNP
G #exact 	RNOOOWLO
G #exact and	OPPPNLYN
G #exact comma	NPOPNKZP
G #exact line	OPPPOLYO
G #exact stop	PPPPONUO
G #unit 	OPPOMXNO
G #unit ^	POPONNQS
G #unit and	NOOPOMXO
G #unit comma	ROOOOJYO
G #unit line	PPPPOMUP
G #unit with	ROPPRIUP
G #w0 	ROQOOTMN
G #w0 and	MOOPNMVS
G #w0 comma	PPOPOLVP
G #w0 stop	VPOPOPKQ
G #w0 with	LOOPPMUS
G #w1 comma	WPPPPLNP
G #w1 with	UPPPOLQP
G #w1size 	NOPPPUPP
G #w2 comma	WPPPOKPP
G #w2 with	MOOPOMYP
G #w3 stop	TPPPPMPP
G a stop	WPPPPJOP
G a with	NRPPTGUP
G asize comma	MPPPPTPP
G aunit 	QNOONZMO
G aunit ^	POOPPNRS
G aunit and	LOPPPPWO
G aunit comma	TPPPPHTQ
G chatter 	UTPMRLMN
G chatter colon	[EPPQOPP
G chatter comma	TMPOSOOP
G chatter with	fNOOAOOO
G chatter() 	PWQONMOO
G chatter(- 	RWPOPLNN
G chatter-- 	QLQOXONO
G detail 	MZONULNN
G detail colon	TKPPQPPP
G detail comma	UGQPTOOO
G detail line	OMVONPPP
G detail stop	ULQPOPPP
G detail with	lKHODOOO
G detail() 	TSPOPMNO
G detail() ^	PSMOTPOO
G detail() comma	WKPPOOPP
G detail(- 	MYSNRLMM
G detail(- and	LWPPMPPP
G detail-- 	OMPOZONO
G energy 	NMPPRTKU
G energy ^	OOOPONRT
G energy comma	QOPPNLXN
G energy line	MPPPONUR
G energy stop	XPPPPLRK
G food() 	VXQNLMMN
G food() ^	ORPRPONO
G food() and	GVVNTNOO
G food() colon	PNNPVPPP
G food() comma	MTOOWNNN
G food() line	IYJQUPPP
G food() stop	[NMOMOOO
G food() with	ITONZNOO
G food(- 	NZSOQLMM
G food-) 	RRRNRNNN
G food-) and	NPOOXOOO
G food-) colon	QILPZPPP
G food-) comma	SJJNaNNN
G food-) line	OKIO_POP
G food-) stop	TLMOTOOP
G food-) with	PHOP[OOO
G food-- 	QNON\\NMN
G food-- with	OKLP[POP
G food1 	QUSNOMNO
G food1 colon	KOOPWPPP
G food1 comma	RMNOUOOP
G food1 with	_MPPGOOP
G food2 	XRPONMNN
G food2 and	LOROUOPP
G food2 comma	PONNXOOO
G food2 stop	SNTNMPPP
G food2 with	URNONOOO
G food3 	SURNOMNN
G food3 and	NLUPSPPP
G food3 colon	QNNPTPPP
G food3 comma	ITNOXOOO
G food3 line	PPIPYPPP
G food3 stop	TLOPQPPP
G food3 with	JPVPROPP
G measure 	NPNNP[LN
G measure ^	NOPPQNSQ
G measure and	QNPOWLPO
G measure colon	RNOPVMNP
G measure comma	RPNOVKRO
G measure line	MPOPNOXP
G measure stop	XOOPRKMP
G measure with	TOTOLLSO
G measure() 	PMOOPWON
G measure() comma	SUOOLMQO
G measure() with	QRPPUJOO
G measure(- 	NXPORMNO
G measure-) 	KNNPTUPP
G measure-- 	ONNOZONO
G milk() 	KXNOSNOO
G milk(- 	NSPOSOOO
G milk-) 	OMOPVOOP
G seller 	J[POQMOO
G seller and	RNPPPPPP
G seller colon	ZFPPPPPP
G seller comma	TPPPMPPP
G seller() 	KXSOONOO
G seller(- 	MZROOLOO
G unknown1 	VPQOQMNO
G unknown1 stop	OMOOWOPP
G unknown1 with	\\NOPHOOP
G unknown2 	WOQORLNN
G unknown2 and	JQOPWPPP
G unknown2 comma	RKSPRPPP
G unknown2 stop	WNOPNOPP
G unknown2 with	eNLOFOOO
G unknown3 	YNQOQMNN
G unknown3 and	LOTOSPPP
G unknown3 comma	LZONPNOO
G unknown3 line	KXOPOOPP
Gand #01 	KPOONWQO
Gand #02 	QOOPOUMO
Gand #exact 	OONPOYMO
Gand #unit 	NOMOO^LO
Gand #w0 	POMPOUNR
Gand #w1 	LOOOOWQO
Gand #w2 	QMOONYNO
Gand a 	ROOONTPO
Gand asize 	OPOOOUOO
Gand aunit 	SOOONUNO
Gand chatter 	UQSOLOOO
Gand chatter with	WOJPRPPP
Gand detail 	OTSONOOO
Gand detail comma	NMKP[PPP
Gand detail with	ZNIPQPPP
Gand energy 	PSPPNULO
Gand food() 	PLMPYOOO
Gand food() and	RWOPIPPP
Gand food() stop	QTRPJPPP
Gand food() with	QKNPWPPP
Gand food-) and	PKPPVPPP
Gand food-) comma	PINP[OPP
Gand food-) line	PLOPUPPP
Gand food-) with	ORPPPPPP
Gand food-- 	NOMO[NOO
Gand food2 	TKOOTOPP
Gand unknown1 	WOPOLPPP
Gand unknown2 	TROPLOPP
Gand unknown3 	SNROOOOO
Gand unknown3 ^	OOTPNPPP
Gcolon #00 	VNOOOOOO
Gcolon #01 	OPOPSRMP
Gcolon #02 	POOPPTNP
Gcolon #02 stop	OPPPPMUP
Gcolon #exact 	QPOPORNQ
Gcolon #exact comma	PPPPPNSP
Gcolon #exact line	PPPPPNSP
Gcolon #exact stop	OPPPPNUO
Gcolon #unit 	PPNPP[HO
Gcolon #unit line	PPPPPLUP
Gcolon #unit stop	ONOPPLWP
Gcolon a 	HPPPPYPP
Gcolon chatter 	YNOOMOOO
Gcolon chatter(- 	RJVPOPPP
Gcolon detail stop	KNVOSPOO
Gcolon detail with	UPMPNPPP
Gcolon detail(- 	ONXOMOOO
Gcolon energy stop	PPOOONXM
Gcolon food() colon	OUNPNPPP
Gcolon food() comma	PNVOOOOO
Gcolon food2 comma	KPXPMPPP
Gcolon food3 comma	OOVPLPPP
Gcolon measure 	VOOPNOPO
Gcolon measure(- 	PLWPOPPP
Gcolon unknown3 ^	PMTPOPPP
Gcomma #0/00 	NONOOURO
Gcomma #01 	MOOOOVQO
Gcomma #02 with	PPPPPMTP
Gcomma #exact 	QNOOOXLO
Gcomma #exact ^	OPOPOMTR
Gcomma #unit 	RMPON\`FM
Gcomma #unit ^	OPOPPMTR
Gcomma #unit comma	OOPPPIUT
Gcomma #unit with	PPPPPLVP
Gcomma #w0 	POPOPSMS
Gcomma #w0 comma	OPOPONUO
Gcomma #w0 line	NPPPPNWO
Gcomma #w0 stop	OPPPPNOT
Gcomma #w1 with	WPPPONMP
Gcomma a 	QOOONSQP
Gcomma aunit 	RNOOOXMO
Gcomma aunit comma	OPPPOMVP
Gcomma aunit with	PPPPPKVP
Gcomma chatter 	[LSNMNNN
Gcomma chatter and	QPUPKPPP
Gcomma chatter with	RONOTOOO
Gcomma chatter(- 	NWSOLOOO
Gcomma detail 	XRNPJOOO
Gcomma detail ^	MNSPTPPP
Gcomma detail comma	KM\\OPOOO
Gcomma detail with	TMNPRPOP
Gcomma detail() and	TOSPKPPP
Gcomma detail() comma	OORORPOP
Gcomma detail(- 	PURONOOO
Gcomma energy 	ROOOOXNL
Gcomma figure 	VNOPNPPP
Gcomma food() 	XLXOIOOO
Gcomma food() and	MNQOVOOO
Gcomma food() colon	OTLPRPPP
Gcomma food() comma	N_JONOOO
Gcomma food() with	QI[ONPPP
Gcomma food(- 	OTTONOOO
Gcomma food(- with	PWKPNPPP
Gcomma food1 	YMOOOOOO
Gcomma food1 with	VNOPNPPP
Gcomma food2 	XOUOHOOO
Gcomma food2 ^	MNRPSPPP
Gcomma food2 and	PNKPXPPP
Gcomma food2 comma	LQQOUOOO
Gcomma food3 	RSSOKOOO
Gcomma food3 ^	NNPPUPPP
Gcomma food3 with	OOWPJPPP
Gcomma measure 	UMNONRPQ
Gcomma measure comma	LOWPSNON
Gcomma measure with	OPQPNMVO
Gcomma measure(- 	OVROMOOO
Gcomma seller(- 	OZMOMOOO
Gcomma unknown1 	TNPOROOO
Gcomma unknown2 	TOTONOOO
Gcomma unknown2 ^	MOUPOPPP
Gcomma unknown2 and	MPUPOPPP
Gcomma unknown2 comma	UPMPPPPP
Gcomma unknown2 with	[OKONOOO
Gcomma unknown3 	]IOONOOO
Gcomma unknown3 comma	LZPOMOOO
Gline #02 	LOPPOXNP
Gline #02 colon	WPPPPKOP
Gline #02 stop	YOPPOJOP
Gline #exact 	OOOOOZKO
Gline #unit 	ONOOPZLO
Gline chatter 	WOOOMOPP
Gline chatter(- 	OVQONOOO
Gline detail(- 	OXNOMOOO
Gline food() 	QUKOQPPP
Gline food() ^	NTQPNPPP
Gline food() colon	OWLPOPPP
Gline food() line	OUROLOPO
Gline food(- 	OYPOLOOO
Gline food(- and	PTNPOPPP
Gline food3 	PVNPNPPP
Gline food3 stop	VMOPOPPP
Gline measure 	POOPOVMO
Gline measure colon	UPPPPMOP
Gline unknown3 ^	LUPPPPPP
Gline unknown3 line	LYNOOOPO
Gstop #01 	LOOOSUMR
Gstop #02 	LOPPOWPP
Gstop #03 	KPPPPWOP
Gstop #exact 	OOPPPZJO
Gstop #exact line	PPPPPLUP
Gstop #unit 	NMOOOZNN
Gstop #unit line	PPPPPLWO
Gstop #w0 	NOOOOVOO
Gstop #w1 	IPPPOVSP
Gstop a 	NOPPOTPP
Gstop aunit 	LOOOPYNO
Gstop chatter 	ZMPOMOOO
Gstop chatter(- 	N[MONOOO
Gstop detail 	RTMOPOPP
Gstop detail stop	VLOPPPPP
Gstop detail(- 	PVOONOOO
Gstop energy 	OPPPPVNN
Gstop energy ^	PPPPPPMT
Gstop food() 	TROOOOOO
Gstop food() ^	NUKPRPPP
Gstop food() and	ONUPOPPP
Gstop food() comma	MUPPOPPP
Gstop food() line	NMUPPPPP
Gstop food() stop	N_IOLPPP
Gstop food(- 	PWOOMOOO
Gstop food(- and	OWMPNPPP
Gstop food2 	SNLPSPPP
Gstop measure 	SRSPMLMR
Gstop measure comma	OOMPSOVO
Gstop measure(- 	OVMPOPPP
Gstop unknown2 	TNRPNPOP
Gstop unknown3 stop	MYNONOOO
Gwith #01 	NPOPPWMP
Gwith #02 	VOOPOQMO
Gwith #exact 	NOOOO]JN
Gwith #unit 	LNNOOaKN
Gwith #unit ^	VPPPPQLN
Gwith #w0 	OQQOOUMN
Gwith #w1 	OOOOOXNO
Gwith #w2 	MMNOOYPO
Gwith #w3 	MPPPPUOP
Gwith a 	UOOOQOOO
Gwith aunit 	SNNNNYMN
Gwith aunit ^	SPPPSMOP
Gwith aunit comma	UPPPPMOP
Gwith chatter 	RNROROOO
Gwith chatter ^	VNROMPOO
Gwith chatter and	UONPNPPP
Gwith chatter comma	\\MQOKOOO
Gwith chatter() ^	OVNPOPOP
Gwith detail 	OPVNPNOO
Gwith detail() 	QMVOOOOO
Gwith detail(- 	OPVOPNOO
Gwith figure 	WMOOOOOO
Gwith food() 	WNTNNNOO
Gwith food() and	RPWOLOOO
Gwith food() comma	RFXOUOOO
Gwith food() stop	TTLPNPPP
Gwith food(- 	NQYNNNOO
Gwith food-) 	ONPOVOOO
Gwith food-) and	O\`OPDOPP
Gwith food-) colon	PMNPVPPP
Gwith food-) comma	OMQOVOOO
Gwith food-) line	ONPPUPPP
Gwith food-) with	NMYPNPPP
Gwith food1 	UQROLOOO
Gwith food2 comma	SMTONOOO
Gwith food2 with	ONUPPPPP
Gwith food3 	RRQOMOOO
Gwith food3 and	LPXONOOO
Gwith food3 comma	RLTOPOPO
Gwith food3 stop	UNNPPPPP
Gwith measure 	UMTONQNN
Gwith measure ^	ZONONOMO
Gwith measure(- 	ONUOQOOO
Gwith unknown1 	TSOONOOO
Gwith unknown1 ^	UNPPOPPP
Gwith unknown2 	SNVOMOOO
Gwith unknown2 ^	TONPQPOP
Gwith unknown3 	PQUONOOO
Gwith unknown3 and	LSTOOOPP
Gwith unknown3 comma	YKPOOOOO
Gwith unknown3 stop	UNOPOPPP
Gwith unknown3 with	UMQPOPPP
H#0.003 	KXPPPMPP
H#0/04 	PONPSPPP
H#01 	SUPOKPOO
H#01 _	TLMPSPPP
H#01 with	NZIPPPPP
H#02 	MXRNOONN
H#02 ,	QMQONPSP
H#02 -	VRNPOMOP
H#02 :	ONSOUNOO
H#02 in -	PPPPWMLP
H#02 of	VMNPOPPP
H#02 with	PSQOOOOP
H#02size 	SVIPOPOP
H#03 -	VPPPPNMP
H#03 :	^NNONMNO
H#04 	RNKOXPOO
H#04 ,	MPRPPRPP
H#04 -	SPKPWKPP
H#04 :	\\NOOOKOO
H#05 	PLMOXQOP
H#05 -	RPNPYLLP
H#exactg 	I^UMJSLM
H#exactg +	N]KOMRNO
H#exactg ,	PXNOLUMO
H#exactg , then	N\\LONPOO
H#exactg -	PUKPPPRN
H#exactg /	NWMOOROO
H#exactg ;	NZKOOPOO
H#exactg and	O\\JOMRNO
H#exactg madewith	PJWPPPPP
H#exactg of	[ULOMLOO
H#exactg on	SMQPPPPP
H#exactg with	LUPPOQOP
H#exactg \u00b6	TWLONOOO
H#exactjin 	LNPPPVPP
H#exactlb 	RVLPPMOP
H#exactml 	KP\\ONNOO
H#exactoz 	ITUPNPOO
H#exactoz of	TJSPPPPP
H#unitbite of	ZKPPPKPP
H#unitbottle 	JVQPPPPP
H#unitbottle of	LUPPPPPP
H#unitbowl 	RWLOOMPP
H#unitcup 	KSVOPNQO
H#unitcup of	^LKONOOO
H#unitglass 	JWMROOQP
H#unititem 	NVNQNPPP
H#unititem _	TVHPPPPP
H#unitliang 	KOVPPPPP
H#unitpack 	LVPPOPPP
H#unitpiece 	OVNONQOP
H#unitpiece ,	NOUPOPPP
H#unitplate 	WSHOOQOP
H#unitpump 	PJWPOPPP
H#unitscoop 	NKZPOPPP
H#unitserving 	JXLSPQPP
H#unitsheet 	PQOPPPPP
H#unitshot 	KMWPQPPP
H#unitslice 	IZRONPOO
H#unitslice of	OM[OMNOO
H#unitsquare of	QULPOPPP
H#unitstrip of	ULPPPPPP
H#unittablespoon 	JZTNMOOO
H#unittablespoon of	QXJPNPPP
H#unittin 	PKVPPPPP
H#w0a 	LVOOQPPP
H#w0half ,	TMPPOPPP
H#w0half and	NSNPOTOP
H#w0half of	XMPPOMOP
H#w0shared 	[JOPMMQQ
H#w0shared with	XOOPOMOP
H#w0split 	VMNPPPPP
H#w1 	WRQONMNN
H#w1 _	UKPPPPPP
H#w1 of the	LPRPPOTP
H#w2 	SJQOUOOO
H#w2 _	QLNPUPPP
H#w2a 	OVNONPPP
H#w2a of	VKPPPPPP
H#w3 	QRMOSOPO
H#x2 	NQSPNORP
H196 	ONLPXPPP
H60 	LOOPWPPP
H^ 	QYKMJZKN
H^ \$	TMPPPPPP
H^ -	WQOPPKPO
H^ in	SSOPOMPP
H^ on	UPPPPLPP
H^ so	WLOPNQOP
H^ the	]GPPPMPP
H^ with	XJOPOPPP
Ha 	XUSMLMMM
Habout 	ILOOPTVS
Habsolute 	WPOKOPPP
Hactual 	UTNMPMPP
Hactually 	IPPPPPWP
Hadded 	LSLOSSOP
Hafter 	WQPOPNKP
Hair 	JONPZPPP
Haka 	EL\`OPOPP
Hall 	XKKOTPOP
Halmond 	OJMOWPSO
Halmond ,	ROSPKROP
Halphonso 	PNLPVPPP
Halso 	JSOOPTPP
Ham 	JWPPPPPP
Hamericano 	RVRPHPOO
Hamericano with	TOMPNRPP
Hamti 	RTPPKPPP
Hanmitsu with	OLUPPPPP
Hanna 	PVPPKPPP
Hanpan 	PRTPKPOP
Hany 	HOPYQPPP
Hanyway 	KQPPPTPP
Happle 	WQLOOOOO
Happle (	PPPPPMUP
Happle ,	WPLPNQNQ
Happle and	WLOPOQOO
Happle with	TRKPPOPP
Happlesauce 	PTPPNOPP
Happrox 	OPPPPPMT
Hapricot 	POPPWPKP
Hare 	WMPPPLQP
Harepa with	NNXPMPPP
Haround 	TNVOONLP
Has 	\\NPPOGOO
Hasahi 	KOMPYPOP
Hasam 	PUPPKPPP
Hasparagus 	PYMPLPNP
Hassembled 	VPPPPKPP
Hat 	lIJNOLLL
Hat the	fFIONOOP
Hate 	CQNOOQZT
Hate the	LSMPPSQP
Hattap 	POMPTPPP
Haunitbag of	NXLPOPPP
Haunitbed of	MVMPPPPP
Haunitbite of	\\DPPPPPP
Haunitbowl of	OVPOONOO
Haunitbowl with	MIXPPRPP
Haunitcan of	NVMPPPPP
Haunitcorner of	UKPPPPPP
Haunitcup of	[MOONNOO
Haunitdash of	PULPPPPP
Haunitdollop of	PTLPPPPP
Haunitforkful of	UKPPPPPP
Haunitglass of	MZMPONPP
Haunithandful of	MSUOONPP
Haunitknob of	PLTPPPPP
Haunitpack of	MUOPPPPP
Haunitpacket of	LXMPPPPP
Haunitpiece of	NWMPOPPP
Haunitpint of	LVOPPOPP
Haunitpot of	NSOPPPPP
Haunitshot of	LRSPPPPP
Haunitside of	M^GPOPPP
Haunitstack of	OMPPPTPP
Haunittall ,	VKOPPPPP
Haunty 	UMNPPPPP
Havocado 	NSOPNNSP
Havocado ,	OMVPMRNR
Havocado on	MNNPUSPP
Haway the	UNPMPPPP
Hayam 	JQPPUPPO
Hayam with	PKUPPPPP
Hbaby 	TMPPQOOP
Hbacon 	POSPONQP
Hbacon and	TPRONNOP
Hbad 	VMOOPPPP
Hbag of	LVOPOPPP
Hbagel 	UTTPHMQO
Hbagel ,	RQQPLPPP
Hbagel with	NZLOMPPP
Hbaguette 	SSRPIOPP
Hbailey 	TORPLPPP
Hbajji 	QPPPNMTP
Hbakar 	QQSPLPPP
Hbake 	SORPKPPP
Hbake ,	RPMPOOSP
Hbaked 	ISOPUPPP
Hbaked in	MH[POQPP
Hbamboo 	PPVPKPPP
Hbanana ,	QRPOLVNO
Hbanana and	RSPPKQPP
Hbao 	RMVPLRLP
Hbar 	VNYPIOMN
Hbar ,	RNSPMPQO
Hbar , with	PLMPXPPP
Hbarebell 	RPVPJPOP
Hbarli 	NOMPVPPP
Hbarra and	PVPPJPPP
Hbase of	JPVPPPPP
Hbasically 	JOXOPPPP
Hbasil 	RRLPPPPP
Hbasil ,	TLSPPNOP
Hbasil and	OSOPOPPP
Hbath with	PUKPPPPP
Hbatter 	PLNPVPPP
Hbe 	UORPPKPP
Hbean ,	LPPPVPPO
Hbean and	QNNPSPPP
Hbeef 	LKSPXMRP
Hbeef _	MNOPVPPP
Hbeef and	OITOWOOO
Hbeef or	PPLPTPPP
Hbeef with	POKPWPPP
Hbeefy 	NNPPTPPP
Hbeehoon 	WRLPKPPP
Hbeer 	OQLPUPQO
Hbefore 	ZNOOOLNP
Hbelly 	QMSPPPPP
Hbelly and	OJSPUPPP
Hbelvita 	PPOPNJXP
Hbenny with	PLTPPPPP
Hbento 	SLTPKPRP
Hbento with	PLTPPPPP
Hberry 	PSOPMPNS
Hbeside 	MPPPPUNP
Hbetween 	VNSOMLPP
Hbfast 	HTPPPPPT
Hbhaat 	QUOPKPPP
Hbhaji 	QTMPNPPP
Hbhaji ,	POJPWPPP
Hbhakri 	PSNPOLTP
Hbibimbap 	SLUPMPPP
Hbibimbap with	OKUPPQPP
Hbig 	TJNOQQRQ
Hbiryani 	RRVPFNRO
Hbiscoff 	LPOPUPPP
Hbiscuit 	KRQPSPOP
Hbit of	JVRPPNPP
Hbite 	PQTPJROP
Hblack 	MOIP]POP
Hblack and	NOMPVPPP
Hblended with	OJWPPQPP
Hblini with	PVOPLPPP
Hblizzard 	PPVPIPRP
Hblue 	MOIP[PPP
Hblueberry 	RSMPOPOP
Hboat 	PKOPVPPP
Hboiling 	SPLOSPPP
Hbokkeum 	OTOPNPPP
Hbone in	ONMPVORP
Hboth 	GPSPOQWO
Hbother with	WNLPPPPP
Hbought 	WOPPPIQP
Hbowl 	TNXPEROP
Hbowl (	UOMPNSMP
Hbowl ,	SPMPOPRP
Hbowl of	ORTPKPPP
Hbowl with	PJXPOOPP
Hbowl \u00b6	OMVPOPPP
Hbraised 	PPLPUPPP
Hbraised in	LNVPPPPP
Hbran 	PVNPMPOP
Hbread 	PXMPKNSQ
Hbread , with	PJMPYPPP
Hbread /	PSMPPPPP
Hbreak 	KUOPNTPP
Hbreakfast 	HWOPPPOS
Hbreezer 	SPTPJPPP
Hbrew 	SPRPMRMP
Hbrewed ,	PPMPTPPP
Hbrewed with	OKWPPPPP
Hbroccoli 	OSOPLOSO
Hbroccoli ,	RQSPJPSM
Hbroccoli and	QUNPMPPP
Hbroccoli with	QSMPPPPP
Hbrought 	KQPPPTPP
Hbrought in	LXNPOPPP
Hbrown 	PPMPTPPP
Hbrowny 	UQPPKPPP
Hbuckwheat 	ONJPZPPP
Hbuldak 	PPPPWNMP
Hbulgur 	PVOPKPPP
Hbun 	TRNPMOQP
Hbun ,	QOSPTOMM
Hbun and	PUMPOPPP
Hbun with	NPWOMPPP
Hburger 	SPSPLOPP
Hburger ,	RTMPMPPP
Hburger with	QLVPMSOP
Hburger with the	POMPUPPP
Hburned 	YPPPPOOJ
Hburrata 	OVOPKORP
Hburrata with	PULPPPPP
Hburrito 	QOTPMPQO
Hburrito , with	POIPYPPP
Hburrito with	OJXPNQPP
Hbuttery 	KWOPPPPP
Hby 	WLNOSPLO
Hby the	XNOPMPPP
Hcabbage 	QQVPGQQP
Hcabbage ,	LRVPNPPP
Hcaesar 	PHOPXROP
Hcaesar with	PNVPLPPP
Hcaf 	MMPPWPPP
Hcake ,	RNPPSNPP
Hcake with	PVNPMOPP
Hcame with	NVKPPQPP
Hcan of	PUOPOMPP
Hcandy 	PLSPQPPP
Hcane 	LONPUSOP
Hcannelloni 	TQPPKPQP
Hcantaloupe 	PUOPLRNP
Hcappuccino 	RPTPLRLP
Hcappuccino with	ULQPOPPP
Hcaramel 	PIJP^OPP
Hcardamom 	MNPPVPPP
Hcarne , with	PKPPUPPP
Hcarrot 	RLWPJPRO
Hcarrot (	PPSPMPLT
Hcarrot and	QLNPUQPP
Hcarrot with or	MPPPTPPP
Hcart 	MPLPVPPP
Hcasserole with	PMTPPPPP
Hcauliflower 	QKOPUPRP
Hcevich of	POVPKPPP
Hcha with	SJSPPPPP
Hchai 	RNSPNRNO
Hchapati 	PWOPIORP
Hchapati with	PTMPPPPP
Hchawal 	SSNPLQPP
Hchawal with	PTLPPPPP
Hchawanmushi with	NLVPPPPP
Hcheddar ,	QPSPNMOR
Hcheddar and	PHPPXPPP
Hcheerio ,	TPLPPPPP
Hcheese 	MPNOTOQQ
Hcheese )	PPPPPPJV
Hcheese , on	OOKPWPPP
Hcheese and	OJOPXOQO
Hcheese on a	PPUPLPPP
Hcheese with	MSRPOPPP
Hcheeseburger 	NPWPLPPP
Hcheeseburger and	MQPPMVPP
Hchef 	RMLPUPPP
Hcherry 	RQIPRPSO
Hchestnut 	POUPKOQP
Hchicken 	MNRPTPQN
Hchicken , with	PKPPUPPP
Hchicken and	OMROSPOO
Hchicken with	NTLPRQOP
Hchickfila 	PNNPTPPP
Hchikuzenni 	STMPLPPP
Hchili 	OKLPZQNQ
Hchili +	PULPPPPP
Hchilla 	PPPPPJVP
Hchilly ,	NOVPNPPP
Hchinese 	MMSPTPPP
Hchip and	QTOPLQPP
Hchip with	PUMPNPPP
Hchipotle 	MNLPXQPP
Hchirashi 	TOQPNPNP
Hchobani 	ONLPWPPP
Hchocolate 	PKGO\`OPP
Hchocolate , madewith	PPLPVOPP
Hchocolate and	SMSPPMPP
Hchop 	OSRPLPSN
Hchop with	PZHPOPPP
Hchopped 	PKTPQPPP
Hchow ,	PLWPNPPP
Hchowder 	UPPPLRNP
Hchowder with	PTMPPPPP
Hchunk of	LNWPOPPP
Hchunky 	PPLPTPPP
Hchutney 	RXNPGQPP
Hchutney in	TPPPPLPP
Hcilantro 	QPKPTPMS
Hcinnamon 	PJHP_POP
Hclam with	POLPVPPP
Hclass with	SSJPPPPP
Hclaw 	RNUPLPPP
Hclearout 	LTPPPPPP
Hclementine 	QSPPJTOP
Hclif 	LPOPVPOP
Hcm 	KPPSSPOP
Hcoarsely 	OPNPSPPP
Hcoated ,	OPNNUPPP
Hcoated in	JI\`POPPP
Hcocktail 	RKOPUPPP
Hcocoa 	TKNPTMRP
Hcoconut 	QLIP[PPP
Hcoconut ,	MORPPPNT
Hcod on	TPPPPLPP
Hcod with	PSJPSPPP
Hcoffee 	VQNPLPPP
Hcoffee with	QUMPNPPP
Hcoho ,	OOLPUPPP
Hcoke and	VPPPPKPP
Hcola ,	POLPUPPP
Hcole 	MOPPUPPP
Hcombo 	ROUPJPPP
Hcon 	JOUPQPPP
Hcone ,	OPKPVPPP
Hcongee 	UTMPHQQP
Hconnoisseur 	POOPSPOP
Hcooked 	MROPTOPP
Hcooked ,	PULPOPPP
Hcooked , with	PMNPUPPP
Hcooked in	NLWPOPPP
Hcooky 	SMMPROSO
Hcooky ,	PLMPYOPP
Hcooky , with	PKKPYPPP
Hcorn on the	ONOPUPPP
Hcornmeal ,	MPLPXPPP
Hcouch 	UNNPPPPP
Hcountry 	PPMPSPPP
Hcourgetti 	PVNPLPPP
Hcovered in	KMZPNPPP
Hcrab 	PJKPZNSP
Hcracked 	KPPPPUPP
Hcracker and	PTPPJRPP
Hcranberry 	PLQPRPPP
Hcraving 	VKPPPOPP
Hcrazy 	PPKPVPPP
Hcream 	SKOPSPQP
Hcream /	PTNPNPPP
Hcream of	PKMPXPPP
Hcreamy 	LWOPOPPP
Hcreme 	OOPPTPNP
Hcrepe 	ROSPLPPP
Hcrinkle 	NMPPUPPP
Hcrisp 	KXPOMRPO
Hcrispy 	NSIPVPPP
Hcroissant 	XTLPIPNP
Hcrumble with	PTMPPPPP
Hcrumpet 	TSPPJPQP
Hcrumpet with	NWLPOPPP
Hcrunch 	MOPPTLTP
Hcrunchy 	PPKOVPPP
Hcrushed 	POLPUPPP
Hcruskit with	PTMPOPPP
Hcrusty 	MVPPNPPP
Hcucumber 	PPSPMQPP
Hcucumber , with	LPRPSPPP
Hculture 	PMNPWPNP
Hcup 	OPWPHSPP
Hcup with	OSNPPPPP
Hcupbap 	PNVPLPPP
Hcupcake 	TPNPNPPP
Hcurd 	PLTPOPNR
Hcurry 	QUJPRRMO
Hcurry ,	PQHPXOPP
Hcurry and	RVMPKROP
Hcurry with	OULPPPPP
Hcut 	ONOPXMPP
Hdahi 	OUOPLOQP
Hdaifuku 	RPSPKPPP
Hdakgalbi with	LXNPMPPP
Hdal 	SUOPJQNP
Hdal ,	QQMPOOLV
Hdal and	QTQPJPPP
Hdaliya with	PMTPOPPP
Hdark 	POLPWPOP
Hday 	ZNQPSGLQ
Hday in	XNLPPNPP
Hday with	MPPPPTPP
Hdaz 	PLMPWPPP
Hde 	NLPOWPPP
Hdeal 	PPWPIPPP
Hdecaf ,	OOKPWPPP
Hdecaf , with	PNNPTPPP
Hdeli ,	LNUPOSPP
Hdeopbap 	WNQPLNOP
Hdessert 	OQSPMPPP
Hdevil on	LPPPTPPP
Hdidnt 	XPOPNLOP
Hdill 	PNNPURNP
Hdinner 	ITPPQULQ
Hdinner _	IWPPPPPP
Hdinner with	QG\\PMOPP
Hdip 	PTOPMROP
Hdipped in	JYQONPOP
Hdog 	WNSPJQMP
Hdomino 	MLMPZPPP
Hdon 	[OOPJONP
Hdorito 	LPOPVPPP
Hdosa 	TSOPLKTP
Hdosirak 	OOUPMPPP
Hdouble 	EOTOXTMP
Hdouble ,	OPTPLSMP
Hdoughnut 	VORPIPPP
Hdoughnut with	PKVPPPPP
Hdouhua with	PWMPLPPP
Hdr 	UJOPRPPP
Hdrank 	KPOPPRWM
Hdressing ,	OOMPVPPP
Hdressing with	PPKPUPPP
Hdried 	QNKPVPPP
Hdrink 	UN\\NCPPP
Hdrink (	LPKPZPPP
Hdrink ,	NQMPUPOP
Hdrink , with	OLOPWPPP
Hdrink the	LOOWPPPP
Hdrumstick 	OUQPKNRP
Hdrumstick ,	MPJSUPPP
Hdry 	OWOOMPPO
Hdry ,	SUHPPPPP
Hdumpling 	PQNPMOUP
Hdumpling ,	SQMPOPQO
Hdumpling with	PVKPOPPP
Hdurian 	QPOPPLTP
Hduring 	VMOPPPOP
Hdusted with	OOSPPPPP
He .	OIZPPOOP
Heach ,	OXKPOMSP
Heat the	MNPWNPPP
Heating 	KQPPPTQP
Hedamame 	OWOPKSMP
Hegg 	QRUOJPPO
Hegg ,	NQUOKRNQ
Hegg , madewith	PPLPTPPP
Hegg , the	WMOPOOOP
Hegg and	PNROPQOO
Hegg in	RLXPNONO
Hegg on	LNPPTTPP
Hegg with	QSLPQPPP
Heggplant 	SLVPKPPP
Heggplant ,	LQTPPPPP
Heinspanner ,	PMTPOPPP
Hempanada 	MPPPONVP
Hempanada with	PLTPPPPP
Henergy 	^LPOKOMO
Henergy (	WMOPPPOM
Henergy ) ,	PROPOPPP
Henergy ,	USMPOOOO
Henergy \u00b6	UPOPOOOO
Henjoyed 	IOPPPZOP
Hespresso 	VLPPNPPP
Hess 	UPPPPKPP
Heveryone 	TOPPPMPP
Hextra 	@gDMOTVP
Hezme 	OVPPKPPP
Hfafda 	PTPPLPPP
Hfage 	JPJP\\PPP
Hfah 	NOUPNPPP
Hfajita 	POKPWPPP
Hfalafel ,	MPUPOPPP
Hfamous 	IPNPYPPP
Hfan 	RLUPMROP
Hfarmhouse 	PTSPLPMP
Hfastfood ,	OPNPWOMP
Hfat 	ONNPWOPP
Hfeather 	TLPPPPPP
Hfeta 	QLPPSOQQ
Hfeta ,	POSPNQOP
Hfigure 	MPONYPOO
Hfilled with	HBiOQOOO
Hfillet 	QRRPJMTP
Hfinely 	NONPUPPP
Hfinger 	QONPRRNP
Hfinish the	MOOTPPPP
Hfinished 	KPPPPRUO
Hfish 	OQKPVQPN
Hfish and	QMNPUPPP
Hfish in	RPNPTMPP
Hfish with	POLPUPPP
Hfishball 	OOTPNPPP
Hfiveguy 	PNOPUOPP
Hflake 	RSMPNPPP
Hflake with	PSNPOPPP
Hflaky 	MTOPPPPP
Hflan ,	PNLPUPPP
Hflapjack 	TPPPKMTP
Hflathead 	PTPPLPPP
Hflavored 	MKQOUPVN
Hflip 	OOVPLPPP
Hflour ,	JOQPVPPP
Hfluffy 	M\\OPMLPP
Hfoam 	PIOPXPPP
Hfood 	NPNPTPPP
Hfor 	[NNPOQJP
Hfor the	\\MNNMPOP
Hfragrant 	LVOPPPPP
Hfrancomanca 	MPPPSPPP
Hfrappuccino 	RPQPKOTP
Hfree 	MQOPSPPP
Hfrench 	MOOPUPPP
Hfresh ,	OONPTPPP
Hfresh _	NOPPTPPP
Hfreshly 	TMNPRPPP
Hfried 	NLLP[PPP
Hfried in	JOSOUQOP
Hfrittata 	PTPPIPSP
Hfrom 	RJWNQUIO
Hfrom the	cMGOMOLS
Hfroyo with	PVKPPPPP
Hfrozen 	UJLPYOMO
Hfru 	PMOPTPPP
Hfruit 	KNSPUPPP
Hfruit ,	SRKPSMPP
Hfry 	RUOPILSR
Hfryer 	NMOPVPPP
Hfudge 	NNMPVQOP
Hfull 	JNQPOSUP
Hfull of	NLWOPPPP
Hfun 	RTNPLMRP
Hfun with	OOTPNPPP
Hgai ,	PKUPPPPP
Hgammon 	PWOPKNRP
Hgarlic 	RNPPSPOP
Hgelato 	QPTPKOQP
Hgently 	TMPPPPPP
Hginger 	QIOPVORP
Hgingerbread 	MPPPTPPP
Hgive 	UPPPPLPP
Hglace and	PUKPPPPP
Hglazed 	QOPPQPPP
Hglazed with	PKVPPPPP
Hglenfiddich 	MPPPUPNP
Hglossy 	HYPOPPPP
Hgnocchi 	TTMPOPKP
Hgnocchi with	OWKPNQPP
Hgo 	OOSPNPPP
Hgoat 	PPMPTPPP
Hgoing 	XMMPPPPP
Hgold 	NMNPXOPP
Hgolden 	LTPORPPP
Hgoldfish 	PSRPKPPP
Hgood 	OMNOVRQO
Hgoreng 	UQLPMRPP
Hgoreng with	LQOPPUOP
Hgot the	OSOOPPPP
Hgousto 	PPKPVPPP
Hgrain 	OLPPUPPP
Hgranola 	PSQPKNRQ
Hgranola ,	RQSPKPPP
Hgrape 	RMQPMPTO
Hgrated 	OLMPXPPP
Hgravy 	RQSPKOPP
Hgravy ,	PPKPUQNR
Hgreek 	POLPVPPP
Hgreen 	NOLPZPMQ
Hgreen ) ,	MKPPXPPP
Hgrey 	PMOPWOOP
Hgrey with	PUKPPPPP
Hgrilled 	UOIPTPPP
Hground 	ONNPVOQP
Hguacamole and	PVPPKPPP
Hguan 	PLNPWPPP
Hgum 	PMUPNPPP
Hguo 	MOVPOPPP
Hgyg 	ONOPUPOP
Hgym 	JWOPPPPP
Hgyro 	ONMPWOQP
Hgyro with	PJVPPPPP
Hgyudon 	PQOPLPTP
Hhad 	FOQNNS[P
Hhad _	IWPPPPPP
Hhad the	WMMOPPPP
Hhaidilao 	NSUPJPPP
Hhalf and	POMPVPPP
Hhalfsugar with	OLVPOPPP
Hhalloumi 	RTPPKPPP
Hhalloumi and	PLPPUPPP
Hham and	PINPZPOP
Hhand 	MRMOUPPP
Hharissa 	POHPYPPP
Hharvest 	PLNPWPPP
Hhas 	SMVOPNMP
Hhash of	PNWPKPPP
Hhashbrown 	OUNPMMUP
Hhave the	VJNRPPPP
Hhazelnut 	PLLPXPQO
Hhead 	KNPPXPPP
Hheinz 	NOOPUOOP
Hheirloom 	PPLPTPPP
Hhellofresh 	POKPVPPP
Hherb with	PTMPPPPP
Hheytea 	NMQPVPNP
Hhim 	TPPPPLOQ
Hhis 	OUOOOPOP
Hhiyayakko 	PSPPMSMP
Hhobnob 	TROPKPPP
Hhokke 	PVPPJPPP
Hhold the	MOMXPPPP
Hhole with	PVKPPPPP
Hhome the	VLOOPPPP
Hhoney 	MMKP[QOQ
Hhoroyoi 	PNTPNOQP
Hhot 	UKOOTPOO
Hhsp 	PNWPKPPP
Hhuel 	POSPMNSP
Hhusband and	MOPPVOPP
Hi 	WMOOOPNP
Hicecream 	VQTPIONP
Hicecream ,	ONVPMQPP
Hiced 	SLPQOPPP
Hicing on the	UONPNPPP
Hidiyappam 	PSPPMNRP
Hidli 	PNQPOKXP
Hidli with	PYIPOPPP
Hie 	KOTPPRPP
Him 	VMPPPOOP
Him on	UPPPOLPP
Hincl 	PLTPPPPP
Hindian 	QLPPSPPP
Hindulged in	MPPPPTPP
Hingredient 	LNTPRPPP
Hinjera 	NVMPOPPP
Hinside 	NNVPRMOP
Hinstant 	QKNPWPPP
Hinto 	IMSOYQNO
His 	TKSOSNOO
Hit 	TMRPNPOQ
Hits 	UNSNONQN
Hits -	TPPPOPNP
Hjagariko 	PPXPHPPP
Hjalebi 	TPOPMPPP
Hjalna 	PMNPUPPP
Hjam 	TTPPLOMQ
Hjamba 	LOPPSSNP
Hjan 	WPPPPOKP
Hjatz and	OUPPMPPP
Hjelly 	MMUPQPPP
Hjelly ,	PMMPVQPP
Hjelly and	PTPPMPPP
Hjelly madewith	PPTPMPPP
Hjelly on	OOUPQLPP
Hjeonju 	OPNPTPPP
Hjicama 	PSPPLTMP
Hjinro 	LNOPVPPP
Hjuice with	PLUPOQPP
Hjuicy 	LWPPNPPP
Hjumbo 	QOLPUPPP
Hjump 	LPPPTPPP
Hjust 	@QXOPRTQ
Hjust the	MVNOPOQP
Hk with	OVMPNQOP
Hkadhi 	PVPPJQPP
Hkagome 	PMOPTPPP
Hkahlua 	PNTPNPPP
Hkakigori 	PPWPJPPP
Hkangkong 	QSQPKPPP
Hkari 	ROPPKPUP
Hkat 	PLTPOPPP
Hkatsu 	MNNPXNRP
Hkaya 	PMRPQPPP
Hkcal 	MOPPUPPP
Hkebab and	PSPPMPPP
Hkefir 	PRSPKORP
Hkefir with	OVKPPPPP
Hkfc 	POOPVONP
Hkhichdi 	RTRPHNRP
Hkid 	NSRPNPPP
Hkielbasa 	PSPPMPPP
Hkimbap 	NOVPLKWP
Hkimchi 	SWKPLQOP
Hkingsmill 	NOOPUPOP
Hkiwi 	RSOPJRQP
Hkiwi ,	VPNPNOPP
Hkombucha 	QLXPKPPP
Hkon 	PPMPSPPP
Hkongguksu 	SPRPJPPP
Hkongguksu ,	POTPMPPP
Hkonnyaku 	NPTPNPMT
Hkopi 	NPLPVQOP
Hkorma (	UPMPNPPP
Hkronenbourg 	PNNPTPPP
Hkueh 	PMSPQOPP
Hkulcha 	PTPPMMSP
Hkun 	ONYPJPPP
Hl :	PUMPOPPQ
Hlababdar 	PPPPPUKP
Hlabneh 	PTOPMOQP
Hlaksa 	TMRPMNSP
Hlaksa with	PLVPNPPP
Hlamb 	MMOPWPPP
Hlasagna 	WULPIPPP
Hlasagna with	OPLPTRPP
Hlater 	LPPPPSPP
Hlatte 	UQXPCPPO
Hlatte ,	ORNPOOTO
Hlatte and	VPPPOKPP
Hlatte with	TLSPONPP
Hlawson 	NOOPSPPP
Hlay 	MJNPZPPP
Hlayer of	JNXPPPPP
Hlayered with	MLXPOPPP
Hlayover in	WLMPPPPP
Hleaf ,	KPTPSQNO
Hlean 	MOOPUPPP
Hleek 	NMNPVPPP
Hleek and	OMQPRPPP
Hleeuwen 	PKMPWPPP
Hleft 	UQNQPMLR
Hleftover 	LPWOMPPP
Hlemak 	PNWPKPPP
Hlemon 	QJJP[POQ
Hlemon and	QLNPWOPP
Hlemonade 	NMRPTPPP
Hlemongrass 	PPHPXPNS
Hlemongrass ,	MUNPPPPP
Hlentil 	OKSPSNRP
Hlentil and	OMRPSPPP
Hless 	PPHPYPPP
Hlettuce 	NRVPKQMP
Hlettuce and	KSSPNQPP
Hlevel 	QPOPYNKO
Hliangpi 	PMVPMPPP
Hlight and	PLLPXPPP
Hlike 	SLNOPJWS
Hlike ,	KORPPVOP
Hlime 	SKIP[POP
Hlindt 	PPPPULPP
Hliver 	PRUPIPPP
Hlog 	HPPPPYPP
Hlolly madewith	LPUPOPPP
Hlong 	KONPXPPP
Hlontong 	RQSPJPPP
Hlorraine 	PQOPLOUP
Hlotus 	ROLPSPPP
Hlowsugar 	ROVQGPRO
Hlowsugar , madewith	PPLPUOPP
Hlox 	KVOPPPPP
Hlunch 	NUMOOQOR
Hlunch ,	UORPOKPP
Hlunch of	IXPPPPPP
Hluscious 	LVOPPPPP
Hluwei 	PPUPLPPP
Hm 	FPYPRPPP
Hm and	OONPUPPP
Hmac and	PMPPTPPP
Hmacaron 	RRSPJOPP
Hmackerel 	MSRPKTOP
Hmackerel and	PJPPWPPP
Hmackerel on	OUOPKQPP
Hmade 	H^OPPMOP
Hmade on	NOUPPOPP
Hmade with	NIYOPQOP
Hmake 	XJPPPNPP
Hmaking 	WKPPPOPP
Hmalatang 	OMXPLPPP
Hmanaged 	LPPPPPPS
Hmanchurian 	ONVPMPPQ
Hmango 	OMLPZOPP
Hmango ,	VQMPMPPP
Hmangu 	PWLPNPPP
Hmantou 	PPPPOULP
Hmaple 	RKJPZQOP
Hmarinated in	LNVPPPPP
Hmarket ,	SPNPPPPP
Hmarksandspencer 	MOOPVPPP
Hmarmalade 	STPPJPPP
Hmarrickville 	UPLPOPPP
Hmartini 	UOQPNPMP
Hmasala 	SPLPOVMP
Hmash 	PXPPHPPP
Hmash ,	QSLPOROP
Hmashed 	ONKPVRPP
Hmasin 	PTPPLPPP
Hmata 	PNMPVPPP
Hmatcha 	OMOPVPPP
Hmate 	PMXPJORP
Hmatzo 	MVNPPPPP
Hmayam with	PULPPPPP
Hmaybe 	KPOOPOVR
Hmayonnaise 	OMPPRQQP
Hmcdonald 	MNOPVQPP
Hme 	LPNPQVPP
Hmeal 	XJVPMMMQ
Hmeal on	VONPPMPP
Hmeal with	PGZPOPPP
Hmean 	MMWPPPPP
Hmeat 	KNTQSNPP
Hmeat ,	LNMPZPRN
Hmeat , madewith	MPMPWPPP
Hmeat and	LMOPYPPP
Hmeatball 	ONMPTNTP
Hmeatball ,	URMPMPPP
Hmeatloaf and	PWLPMPPP
Hmeatloaf madewith	PPKPUPPP
Hmedium 	KNMTWPPP
Hmee 	PMVPNOQP
Hmee with	TITPOPPP
Hmeiji 	OOOPVPOP
Hmein 	SOOPOSMP
Hmelon 	PVLPMNSP
Hmelt 	TPQPIORP
Hmelt on	QPSPMPPP
Hmenma 	PPWPIPPP
Hmeringue 	SNTPKPPP
Hmerlot with	VNMPPPPP
Hmian 	ROQPMPPP
Hmian with	ONTPPPPP
Hmilk 	QPPOLPTO
Hmilk (	OOMPUOQP
Hmilk ,	SNQOPOPP
Hmilk , with	PVJPPPPP
Hmilk and	RSJPOSOP
Hmilk with	RJSPRQPP
Hmillet 	PLNPWPPP
Hmince 	PTSPJRNP
Hmince and	PRSPJPPP
Hminced 	PPHPYPPP
Hminestrone 	VPPPKPPP
Hmint 	QKJPYPRO
Hminus the	CMJfOPPP
Hminute 	QMMPVPPP
Hmisfit 	PNLPUPPP
Hmiso 	ONKPXQOP
Hmisugaru with	PJVPPPPP
Hmix of	OOWPKPPP
Hmochi with	LWMPPPPP
Hmojito with	PORPOQPP
Hmom 	ITQPSPPP
Hmomo 	OPTPMNRP
Hmoon 	OMPPSPPP
Hmoong 	PQJPTPPP
Hmore 	OUKOQQQP
Hmorning 	TKPPQPPP
Hmorning with	NPPPPRPP
Hmortadella 	PSTPIPPP
Hmostly 	JOYOPPPP
Hmozzarella 	RMPPROQP
Hmozzarella ,	MRSPMOSP
Hmr 	RMPPQPPP
Hmuesli 	RTMPNMRP
Hmuesli with	NWMPNPPP
Hmuffin 	TWLPKQNP
Hmuffin ,	PMLPWPPP
Hmukbang of	VJPPPPPP
Hmultigrain 	NLPPVPPP
Hmum 	MUQPONPP
Hmushroom 	POOPRPMT
Hmushroom , with	PWLPNPPP
Hmushroom _	PLOPVPPP
Hmustard 	POKPWRNP
Hmustard ,	PTLPPQOP
Hmutton 	OMRPSPMS
Hmy 	YVJNNNNO
Hnaan 	PSOPNVJP
Hnaengmyeon 	PMUPMQOP
Hnana 	TPSPJPPP
Hnando 	MMOPXPNP
Hnasi 	NYNPMNSO
Hnatto 	PVOPJOQP
Hneep 	PUPPLPPP
Hnew 	VLMPSOOP
Hnibbled 	JSPPPSPP
Hnibbled on	MOPPPUPP
Hnight 	OTPPNPPP
Hnigiri 	QTOPLNSP
Hno 	GFGmUNLO
Hno .	YPOPRINP
Hno _	KOOXPPPP
Hnonfat 	QLRPQPQO
Hnonfat (	PPMPTPPP
Hnonfat with	PULPPPPP
Hnoodle 	TLYOJNQP
Hnormal 	NPOPQPRP
Hnot 	\\MLMSLNP
Hnot so	PLPPUPPP
Hnow ,	WONPPPNO
Hnugget 	MQPPLQUO
Hnumber 	XOOOQKNO
Hnut and	NJPPWQPP
Hnutshell :	MQPPPSPP
Hnutty 	JUOPRPPP
Ho 	LPMPYOPP
Hoat 	TNUOONNO
Hoat ,	TMPPLSQO
Hoat and	PJSPTQPP
Hoatcake with	OWKPOPPP
Hoatmeal 	VVKPLQMP
Hoatmeal ,	SQLPPNRP
Hoatmeal , madewith	POKPUPPP
Hoatmeal and	VOSPKMPP
Hoaxaca 	PPJPVPPP
Hochazuke 	OMUPOPPP
Hoct 	UPPPPOMP
Hoden 	PNUPNPPP
Hoff 	SSOPOOPM
Hoff the	UOOUOOLP
Hoffice 	TQNPPONP
Hoil ,	RRPPLPSM
Hokonomiyaki 	MNVPMPQQ
Hold 	QOJPYPNP
Holipop 	PNVPLPPP
Homelette 	XVJPJRMP
Homelette , with	PILP\\PPP
Homelette with	PYKPLQPP
Hone 	ONRPVOLP
Honigiri 	NUOPKQRP
Honigiri with	PLUPPPPP
Honion 	OOWPLPOP
Honion , with	PUKPPQPP
Honion and	OKWPPPPP
Honion in the	UPKPPPPP
Honion on	MNTPOSPP
Honly 	ETNPPSYN
Hoolong 	QLTPQNPP
Hopened 	SPPPPMPP
Horange ,	QOPPMORQ
Horange and	OLQPRRPP
Horiginal 	MOPPTPPP
Horiginal with	PVKPOPPP
Hother 	SOPPSPMN
Hout 	KTOSPOPP
Hout of	ZHQOORLP
Hout of the	UPPPPPKP
Hout the	MML\\OPPP
Hover 	BVVNPUOP
Hown 	LTNPRPOP
Hp 	UPPPPLOP
Hpachadi 	PSRPKPPP
Hpack 	SSUPHPNP
Hpadang 	RMWPKOOP
Hpakora ,	PPSPMPPP
Hpancake 	RVNPJNRP
Hpancake -	SSJPPPPP
Hpancake with	OWLPNPPP
Hpandan 	PPJPWPPP
Hpanera 	MOOPVOOP
Hpani with	PLUPPPPP
Hpapad 	QSOPMORP
Hpapaya 	LUPPOOQP
Hpaper 	VOPPPLPP
Hparatha 	RRNPLNTP
Hparatha with	OWLPNPPP
Hparfait with	PLTPPPPP
Hparmesan 	PRSPLTKP
Hparmesan with	LSMPPTPP
Hparotta 	PTQPKMSP
Hpart 	MNRPSPPP
Hpassed on the	VMOPOPPP
Hpast 	[OPPPJLP
Hpasta , with	PMMPWPPP
Hpasta in	TPPPPLPP
Hpaste 	OUQPLPPP
Hpastrami and	PKOPVPPP
Hpastrami on	OMNPWPPP
Hpate 	QOTPMQOP
Hpav with	QIWPOPPP
Hpea ,	QPOPROOQ
Hpeach 	PNMPWPPP
Hpeach ,	WPQPMLOP
Hpeach and	PSPPMPPP
Hpeach in	NOXPLPPP
Hpeanut 	QKNOWOOQ
Hpear 	SROPMPPO
Hpear ,	ROTPLOPP
Hpeeled , madewith	POMPTPPP
Hpeeled and	POUPLPPP
Hpepero 	POWPJPPP
Hpepsi 	ONMPUPPP
Hper 	VPPPPPKP
Hpesto 	PONPSPMS
Hphilly 	NPMPVPPP
Hpho 	VNPPOONP
Hpho ,	VPKPOPPP
Hpho with	PJWPOPPP
Hpick 	PPPPXLNP
Hpickle 	OSQPMPOP
Hpickle on	PLOPVPPP
Hpickled 	PMIP[PPP
Hpie ,	RJOPUMSP
Hpie with	OVNPOPPP
Hpig 	NPOOUPPP
Hpig in	MONPWPPP
Hpigeon 	OPLPUPPP
Hpilgrim 	PNLPWPPP
Hpillowy 	LUOPPPPP
Hpineapple ,	QNQPPPKU
Hpiping 	UMOPOPPP
Hpita 	PUPPJTMP
Hpithla 	PUPPKPPP
Hpizza 	VPOPLNRP
Hpizza ,	LQMPVORO
Hpizza with	MLRPUPPP
Hplantain 	ONVPKRPP
Hplate 	TNQPKRPP
Hplate of	MNUPMRPP
Hplate with	OG[POQPP
Hplatter 	POYPIPPP
Hplatter with	PJWPPPPP
Hploughman with	PJVPPPPP
Hplump 	JVPPPPPP
Hpm 	KVOOPROP
Hpng 	PKXPNPPP
Hpocket 	SMSPPRLP
Hpocket ,	PMOPTPPP
Hpodi 	PSOPNPPP
Hpoh 	PNLPVPPP
Hpok 	OOTPLRPP
Hpoke 	JPPPVPPP
Hpoke with	PMSPPPPP
Hpolenta with	NTOPPPPP
Hpongal 	RSSPKNOP
Hpopcorn 	SSOPLQOP
Hpopcorn ,	LOOPUORP
Hpopcorn , with	OMOPUPPP
Hpork 	PNOOWOOO
Hpork +	PSMPPPPP
Hpork ,	PMUPOOLT
Hpork and	OHQPYPPP
Hpork in	NOSPNRPP
Hpork with	RPKPUOPP
Hpot 	QNUPKQPO
Hpot of	PMTPPPPP
Hpotage 	QJOPVPPP
Hpotato ,	NNROSOOP
Hpotato and	NKRPUROP
Hpotato in	OOSPOPPP
Hpotato with	OVLPPPPP
Hpotpy 	TPPPOPNP
Hpotpy with	UOQPPKPP
Hpowder 	RURPHPOP
Hprata 	SQRPKPPP
Hpre 	MPNPVPPP
Hprepared 	KNPNUTPP
Hprepped 	VJPPPPPP
Hpresident 	PMOPTPPP
Hpret 	ONNPVPPP
Hpretzel ,	OMKPYQPP
Hpretzel with	PUOPMPPP
Hpringle 	ROUPJPPP
Hprosciutto 	QUNPMPPP
Hprotein 	TNUPSLLO
Hprovolone 	ONUPLPRP
Hpudding 	YOLPMQNP
Hpuff 	QQUPINRP
Hpuffed 	PPKPUPPP
Hpukka 	PPPPSNOP
Hpulao 	OWNPLSMP
Hpumpkin and	PLPPTPPP
Hpupusa with	MUOPPPPP
Hpuree 	QUOPLNRP
Hpuri 	MVRPJORP
Hput 	JSQOPPPT
Hput in	JOSPPTPP
Hqingtuan 	PPUPLMSP
Hqty 	JPPPPPVP
Hquaker 	PNNPUPPP
Hquartersugar 	POVPJPPP
Hquesadilla ,	UPJPPPPP
Hquest 	PLOPVPPP
Hquick 	ROPPPPPP
Hquinoa 	OOSPOPQP
Hr -	OPPPULOP
Hradish 	QPUPJPPP
Hraita 	RUNPJTMP
Hramen 	NRUPJQQP
Hramen and	TQPPLPPP
Hramen in	VOOPPMPP
Hramen with	OKSPQTOP
Hramyeon with	PTLPPQPP
Hraspberry 	PMLPWRNP
Hratatouille of	PPUPKPPP
Hraw 	QSNOQQMO
Hreading 	VMMPPPPP
Hready 	KPNPXPPP
Hreally 	VOOPOPMP
Hred 	RLMOYPNP
Hreese 	LPOPZOLP
Hrefresher 	POTPLPQP
Hregular 	MROPSPPO
Hregular ,	SPOPPMSN
Hregular with	PULPPPPP
Hrelished 	LPPPPUPP
Hrendang ,	PJVPPPPP
Hresist 	JPPPPVPP
Hrestaurant 	ONTPNORP
Hreturned the	TLPPPPPP
Hrhubarb 	PWPPIPPP
Hrhubarb and	PIQPWPPP
Hrib 	PKPPUPQP
Hrib and	MPLPWPPP
Hrib with	PULPOPPP
Hrice 	QUSPIMQP
Hrice ,	PQRONPMS
Hrice , with	OHKP_PPP
Hrice \u00b6	SKRPPPPP
Hring 	NWSPHOQP
Hripe 	JXQPMPPP
Hrisotto 	XPQPHOPP
Hristretto 	OPVPKPOP
Hrm 	VPPPPPKP
Hroasted 	OMJP[PPO
Hroasted ,	PMPPSPPP
Hroasted with	PVKPPPPP
Hroll 	PQSPJRQP
Hroll ,	ONPPTQOO
Hroll and	OWOPLPPP
Hroll with	PNWPMPPP
Hrolled in	MK[POPOP
Hrolled with	OLVPOPPP
Hrooibo 	PMPPTPPP
Hroot 	PJLPZPPP
Hrose 	QLKPXPPP
Hroti 	RUMPKPRP
Hroti with	ORMPRPPP
Hrotten 	WJPOPPPP
Hround 	JRUPPOPP
Hruffle 	PMOPTPPP
Hrum and	PHNP[PPP
Hrum with	PMTPOPPP
Hrutabaga 	SSOPKPPP
Hrxbar 	PMUPNPPP
Hrye and	NMSPRPPP
Hryvita with	PVLPOPPP
Hs 	KVOPPPPP
Hsaba 	ORKPTPPP
Hsabzi 	PSRPKSKR
Hsad 	JSPPPSPP
Hsaffron 	PNMPUPPP
Hsagu 	URNPNPMP
Hsaid 	MPPPPTRM
Hsalad 	TNTOLRMO
Hsalad ,	QPLOTQOO
Hsalad , madewith	MPIPZPPP
Hsalad , with	SNJPVPPP
Hsalad ;	PULPOPPP
Hsalad and	QUOPLQPP
Hsalad madewith	RNUPLOPP
Hsalad with	QHZPPOOP
Hsalada with	PRNPPPPP
Hsalami 	PVPPJPPP
Hsalmon 	PNPPTRMP
Hsalmon _	MNOPWPPP
Hsalmon on	MSOPORPP
Hsalmon with	PVKPOPPP
Hsalt 	QJKP\\ONO
Hsalted 	NNMPXPPP
Hsalty 	NOOPVNPP
Hsambar 	PUMPNPPP
Hsamgyetang 	SORPKPQP
Hsamosa 	SQPPKPRP
Hsan 	NMLWRPPP
Hsandwich 	TTPPHORO
Hsandwich , on	POMPVPPP
Hsandwich madewith	QNTONQOP
Hsandwich on	LMUPSPPP
Hsandwich on the	UPOPONPP
Hsandwich the	WPOPKOOP
Hsandwich with	NH[PMTNP
Hsandwiched with	PKUPPPPP
Hsardine in	PPVPKPPP
Hsardine on	PKPPUPPP
Hsauce 	RQPPKSMR
Hsauce ,	QOJOXPMR
Hsauce _	KNPPWPPP
Hsauce and	NJQPVQPP
Hsauce with	MONPTRPP
Hsausage 	MOMPVOSP
Hsausage ,	MPTPOPQP
Hsausage and	PJTPSQOP
Hsay 	TMPPPNUM
Hsayur 	NMOPWPPP
Hscallop 	QORPMPPP
Hscampi and	PNPPSPPP
Hscone 	QUOPKPPP
Hscoop 	MNSPRPPP
Hscooped with	PRNPPPPP
Hseafood 	MNMPWPPP
Hseasoning 	MQMPTSNP
Hseat 	WOPPPMMP
Hseaweed 	OONPTPOP
Hsecond 	KSOPPOTP
Hseed 	MQPPRPPP
Hseed (	MOUPOPPP
Hsent 	JWPPPPPP
Hserved 	LQPPPSPP
Hserving of	I^NPNNPP
Hsesame 	PMHP[PPP
Hset 	NOZPLPNP
Hset with	PJWPOPPP
Hsev 	PPUPLPPP
Hseveneleven 	QKOPVPOP
Hsh 	VPPPPKOP
Hshake 	SOXPGRLQ
Hshake with	OMSPPROP
Hshandy ,	TPPPPMOP
Hshandy of	PPTPLPPP
Hshaved 	POIPXPPP
Hshawarma 	QNOPUPMP
Hshepherd 	OPIPXPPP
Hshish with	PUNPMPPP
Hshort 	LSPPQQPP
Hshortcake 	SNPPNPRP
Hshot 	QNSPMRNP
Hshot of	POTPNPPP
Hshredded 	PNKPWPPP
Hshrimp 	OMOPVOQP
Hshrimp and	QLUPRMPP
Hsiakap 	OOPPUONP
Hsicilian 	PMMPVPPP
Hside 	LPNPVPPP
Hside of	NYIPPPPP
Hsiggi 	NNLPXPPP
Hsilky 	NTPPOPPP
Hsimmered 	KSRPPPPP
Hsince 	XNMOOPOO
Hsingle 	MMOPQQVP
Hsirloin 	PSSPKQNP
Hsiumai 	PUOPKQPP
Hsixinch with	PJWPPPPP
Hsize of	UPPPPKPP
Hsized 	JPPPPVQP
Hskewer 	STMPMNPP
Hskinless 	PVOOLPPP
Hskinless ,	MRLPUPPP
Hskip the	OLNXOPPP
Hskipped the	THNXOPPP
Hskyr 	SSPPKOPP
Hslice 	QPSPKPPP
Hsliced 	OOJPYPPP
Hslider 	PPVPMONP
Hsmall 	MNMNQPUT
Hsmall with	QVJPPPPP
Hsmith 	PNOPSPPP
Hsmoky 	LVMPQPPP
Hsmoothy 	WPSPFQPP
Hsmoothy , with	OPMPVOPP
Hsmoothy with	OIYPOPPP
Hsnack 	RUOPQKNQ
Hsnacked on	JVNPPTOP
Hsnap 	RMRPNSMP
Hsnapper 	OWOPKPPP
Hsnapple 	PKOPVPPP
Hsoaked in	SJUPOPPP
Hsoba 	PRSPKORP
Hsoba with	TKTPPNPP
Hsoft 	KSNPVOPP
Hsome 	DcMONOPP
Hsoreen 	OOOPWPLP
Hsorry 	LPPPPNVP
Hsotteok 	SPPPMPPP
Hsoup 	WUQPCTMO
Hsoup and	TPQPKROP
Hsoup madewith	MNWPOPPP
Hsoup with	PMXPLQOP
Hsoup with the	NMVPPPPP
Hsour 	QMIOZPPP
Hsour with	PJVPPPPP
Hsourdough with	OVLPOQPP
Hsoy 	NLMPZONQ
Hspaghetti 	TTOPJNQP
Hspecial 	RPSPLPPP
Hspice 	PNMPXPOP
Hspicy 	RSKPPPPP
Hspilt 	XPPOPLNP
Hspinach ,	RSMPMQPP
Hspinach and	RHRPUPPP
Hspring 	SMKPUPPP
Hspritzer of	POUPLPPP
Hsquash 	VQMPMQOP
Hsquash with	QWIPOPPP
Hsquid with	PUKPPPPP
Hst 	ULNPSPNP
Hstale 	PPLPTPPP
Hstall 	SORPOPNP
Hsteak with	PTMPPPPP
Hsteamed in	XOJPPPPP
Hsteaming 	LOPPOUPP
Hstew with	RLWPLPPP
Hstewed 	PNOPTPPP
Hstick 	OSRPIRQP
Hsticky ,	RNPPPPPP
Hstill 	WPMPONPP
Hstirfry 	RNJPVQOP
Hstole 	FPPPP[OP
Hstone 	UPOPPPMP
Hstore 	OKMPZPPP
Hstraw 	PPJPWPPP
Hstrawberry 	UKHPYQNO
Hstrip 	POTPMPPP
Hstrip ,	PPLPTPPP
Hstroopwafel 	PVPPKPPP
Hstudded with	PKUPPPPP
Hstuffed 	PMPPTPPP
Hstuffing ,	ORJPTPQP
Hstyle with	OTNPPPPP
Hsub 	RMRPLOTP
Hsubstitute ,	OPLPUPPP
Hsubway 	OOOPWOMP
Hsuch 	WPPPPIPP
Hsugar with	OVKPPPPP
Hsugarfree (	NPKPWPPP
Hsugarfree with	PULPOPPP
Hsukiyaki with	PTMPPPPP
Hsultana 	PVOPKPPP
Hsunbite 	MTSPLPPP
Hsundae with	PLUPPPPP
Hsunny 	JTPPSPPP
Hsuper 	SNLPXONO
Hsushi 	POIP[NOP
Hsushi ,	KPPPUPPP
Hsushi with	VMNPPPPP
Hsuya 	PVNPLPPP
Hsweet 	NPCPbOPP
Hsweet ,	VKPPPPPP
Hsweet and	NOHO[ROP
Hsweetened with	NMOPWPPP
Hswiss 	SLTPMPPP
Hswiss on	MNPPVOPP
Hswordfish with	PULPOPPP
Hsyrup 	POTPLQQP
Ht 	QROPTKOP
Htabbouleh 	UROPKPPP
Htable 	TPPPQLPP
Htaco 	KORPQOTP
Htaco with	NMWPOPPP
Htahini 	QTPPLOQP
Htahini ,	KORPSPPP
Htaiyaki 	POUPKPPP
Htaiyaki with	ONRPPPPP
Htake 	OPPPUPMP
Htall 	NWPPONPP
Htam 	TNUPIOQP
Htamago 	PPWPIPPP
Htamagoyaki 	PUPPMRMP
Htangy 	OTQPNPPP
Htangyuan 	PNTPNMTP
Htart ,	SONPSOOP
Htartare 	OVOPLPPP
Htawa 	PKPPUPPP
Htea 	WLUOKPPO
Htea and	TPPPOMQP
Htea with	SRPOLQOO
Hteddy 	PMSPMPTP
Hteh 	OTMPPQOP
Hteishoku 	PMWPMPPP
Hteishoku with	PJVPPPPP
Htelur 	KQNPXPOP
Htempeh 	RRPPLPPP
Htender 	NSNPNQSP
Htexa 	OOKPWPPP
Hthali 	QSOPLTMP
Hthali with	OHYPPPPP
Hthat 	LRUOQONP
Hthem 	WMMPPOOP
Hthepla 	OVPPKPPP
Hthepla with	PVKPPPPP
Hthere 	VOPPPKPP
Hthi with	RPPPPNPP
Hthick 	LOIP\\PPP
Hthin 	OTIPVPOP
Hthin with	PVJPPPPP
Hthrough 	GORPPXNS
Htianbula 	WPNPLPPP
Htikka 	PLMPUOTP
Htill 	ZPPPPKLP
Hto 	XJKPPTPP
Hto the	ZKMOPPPP
Htoast 	TXMPHOPP
Htoast ,	WPJPNROQ
Htoast and	RXOPHPPP
Htoast with	QXHPOQOP
Htoasted 	ONKPYPPP
Htoasted with	OYIPOPPP
Htoasty 	ROUPKPPP
Htofu 	PSRPKQOP
Htofu , madewith	PPJPVPPP
Htofu _	LKOPZPPP
Htofu with	PTJPRPPP
Htogether 	KPPPPUNR
Htokyo 	OMMPWPPP
Htomato _	PIOPXPPP
Htomato and	RJQPUPPP
Htomato in the	WPKPOPPP
Htoo 	YNLPNPPP
Htook 	NKPPPOYP
Htop 	SOTPNLPP
Htopped with	LVLORQPP
Htorn 	KPTOSPPP
Htortelloni with	PULPPPPP
Htortilla ,	LOVPOPPP
Htotal 	UMNPQPMS
Htouch the	UKNROPPP
Htraybake of	POTPMPPP
Htried on	TPPPPLPP
Htrimmed and	NPUPNPPP
Htriple 	OOKPXOPP
Htsukemen 	OPNPNPTP
Htteokbokki with	TITPOPPP
Htteokguk with	PJVPPPPP
Htuna 	NPPPTOQP
Hturkey ,	NOVPMROP
Hturkey and	PLPPTPPP
Hturkey on	UOTPMLPP
Hturnover or	NMPPVPPP
Htzatziki 	PUOPLPPP
Hudon 	USRPJPMP
Hufit 	OPPPUPMP
Huh 	GPPPPYPP
Hultra 	LQMPVPPP
Hum 	HSQPPUPP
Humaibo 	PMYPKPPP
Hunadon 	QPSPLPPP
Huncrustable 	OOXPJPPP
Hunder 	LPWOORNN
Hup with	OSMPPRPP
Hupma with	PMSPPQOP
Hupon 	KPPPPVPP
Hus 	KUPPPTNP
Husual 	HUSPPPPP
Huttapam 	PTOPLPPP
Hvada 	NUNPMNTP
Hvalley 	OPMPTOQP
Hvanilla 	QOJPWOQP
Hvanilla with	PUJPRPPP
Hvegetable 	RKRPUNNQ
Hvegetable (	PPLPUPPP
Hvegetable ,	MLLP[PNR
Hvegetable /	PUNPNPPP
Hvegetable with	PXIPPPPP
Hvermicelli 	PINPYPPP
Hvery 	VOMOPOOO
Hvide 	PPLPTPPP
Hvieja 	PVLPOPPP
Hvinegar 	MMRPTORP
Hvodka 	TMRPNPPP
Hvodka with	PKUPPPPP
Hwafer 	SMUPLPOP
Hwaffle 	WQOPJOPO
Hwaffle with	OTMPORPP
Hwalker 	PNWPKPPP
Hwant 	XPNORIPP
Hwanted 	YIPPPNPP
Hwas 	JTTNNSRM
Hwasabi 	PIPPWPPP
Hwatched 	WNOPPLPP
Hwatching 	XOMPPMPP
Hwedge 	STNPJPQP
Hwedge of	TLPPPPPP
Hweek 	VPPPPKPP
Hweighed 	LNWPPOQO
Hwell 	JPRPQOUO
Hwendy 	NOOPVPOP
Hwent 	XNPPPJPP
Hwere 	JVSOPQOO
Hwhey 	NOVPKOSP
Hwhile 	WOLOOPPP
Hwhipped 	NNKPZPPP
Hwhite 	QNJPXPOO
Hwhite ,	RQRPKROP
Hwhole 	SLKOYOON
Hwholemeal 	PQMPSPPP
Hwide 	PPLPVPPP
Hwine with	QNSPOPPP
Hwing 	OQRPKPTP
Hwingstop 	NOQPONUP
Hwithout 	DNJgNOPP
Hwithout the	INK^PPPP
Hworth 	SPPPPMPP
Hworth of	MVNOPPPP
Hwrap 	XSOPFROO
Hwrap ,	STNPONOO
Hwrap in	VPNPONPP
Hwrap with	SJUPOQNP
Hwrapped in	JL[POQPP
Hxian 	SRMSJPPP
Hy 	LOVOPPPP
Hyakitori 	PQUPJPPP
Hyakult 	LRPPURLP
Hyasso 	PPMPSPPP
Hyellow 	PNMPXPPP
Hyen 	VPOPNPMP
Hyochi with	PVLPNPPP
Hyogurt 	PVRPJPOO
Hyogurt ,	SNPPOPRO
Hyogurt with	PZFPPQPP
Hyorkshire 	LPOPUPPP
Hyoufoodz 	NNNPVPPP
Hyour 	TNMPSPNP
Hyoutiao and	OTPPMPPP
Hytf 	PPUPKPPP
Hzongzi 	PMUPNPPP
Hzosui with	PLUPOPPP
H\u4e24\u9938\u996d 	PLXPLPPP
H\u4e4c\u9f99\u5976\u8336 	PPTPOOOP
H\u5192\u83dc 	PLUPOPPP
H\u53c9\u70e7\u996d 	OPUPPLOP
H\u5510\u626c\u3052\u5b9a\u98df 	OPUPPMPP
H\u56db\u5b63\u6625 	PPSPNPPP
H\u591a\u8089\u8461\u8404 	OPTPMPPP
H\u5c0f\u9f99\u867e 	KUPPPPPP
H\u624b\u6293\u997c\u52a0\u86cb with	PTLPPPPP
H\u6392\u9aa8\u4fbf\u5f53 	RLWPMOPP
H\u6cb9\u6761 _	OOUPLPPP
H\u70b9 	WPNOPPLP
H\u70e7\u8089 _	PMNPUPPP
H\u70eb\u9752\u83dc 	PUPPLPPP
H\u756a\u8304\u7092\u86cb 	RTOPKQOP
H\u7c73\u7c89\u6c64 	PVOPKPPP
H\u82b1\u751f\u539a\u7247 	PVPPKPPP
H\u841d\u535c\u7cd5\u52a0\u86cb 	PPPPPVKP
H\u8471\u6cb9\u62cc\u9762 with	PTLPPPPP
H\u86cb\u997c with	PVKPOPPP
H\u8981 	NMPUPPPP
H\u8c2d\u4ed4\u7c73\u7ebf 	NOWPLPPP
H\u8d70 	JOPWPPPP
H\u9178\u5976\u7897 	PNVPLPPP
H\u91cc 	WOJOPPPP
H\u98df\u5497 	JPPPPSSO
H\u9ec4\u7116\u9e21\u7c73\u996d 	QMVPLPPP
I #0.002	TLOPQPPP
I #0.003	QLOPROSP
I #0.03	WJOPPPPP
I #01	NUKORLUO
I #02	TROPOKTO
I #03	YSMPOIPP
I #04	ZPLPNMOQ
I #05	VLLOQRPO
I #exactg	H^ONPMPO
I #exactkg	WMPPMPPP
I #exactml	IWRPNQPP
I #exactoz	QJRPTPPP
I #unitblock	MNUPOPPP
I #unitbottle	LKNP\\PPP
I #unitbowl	LTNPQQPP
I #unitcup	MTSPMPPP
I #unitglass	NWOPMPPP
I #unititem	KYMPPPQP
I #unitpack	OOIPYPPP
I #unitpiece	RMLPUNRP
I #unitplate	IOUPRPPP
I #unitslice	LWOPOOPP
I #unittablespoon	OXOOLOPO
I #unitteaspoon	O]LPJPPP
I #w0half	OVQOLLSP
I #w0shared	LQNPTPRP
I #w1	XLVOJIUP
I #w2a	TLPPQPPP
I #w3	XNNPQNNP
I #w4	[OPPMJOP
I #w5	WPPPPKOP
I #x1	MSOPRPQP
I #x2	IUJPXPPP
I 9%	PNTPNPPP
I a	^RKOLLOO
I about	SONPPOQP
I abv	VPLPOPPP
I added	IRLRYPOP
I after	NXKOOOSO
I afternoon	TSPPLONP
I ah	KUPPPPPP
I aioli	PWKPNPPP
I aka	MLOPXPPP
I alien	KPPPUPPP
I all	RPNPRNLU
I almond	HPSPOWQP
I also	KUPPOPPP
I altogether	NPPPPMOW
I am	WKPPOOPP
I apple	LSPOMVOO
I are	ZKOPMOPP
I arugula	RSLPOQPP
I as	WPOPLPPP
I aside	TMPQPNPP
I asize	SOOPPPPP
I asleep	VOOPOMPP
I at	OVPNQKTO
I aunitcup	UOOPNPPP
I aunitpiece	VKPPPPPP
I aunitslice	TOPPNPPP
I avocado	QMLOK\`MO
I ayam	OTNPPPPP
I b	VNPPOONP
I babybel	JRMPOXPP
I bacon	TONOPRNO
I bad	YPPPPHOP
I badam	NNPPRSOP
I bag	SKNPPSTN
I bagel	JJQOXWNO
I baguette	OHLP\\RNP
I bake	ITOPUOPP
I baked	OMRPQUNO
I balsamic	PTPPLPPP
I banana	OIQON]MO
I banh	TMPPQNPP
I banquet	UKPPPPPP
I bar	NWIPUNOP
I bara	NPPPPWLP
I barked	SMPPPPPP
I barley	KOUPQOPP
I base	LNWPOOPP
I basil	OLPPUPPP
I basmati	MSQPORNP
I batata	OUOPLROP
I bath	UMPPNPPP
I batter	NMYPMPPP
I battery	UKPPPPPP
I bc	JTOROPSP
I bean	QRSPNNOO
I beef	NJYOROPO
I been	HUSPPPPP
I beer	RUPPOLOP
I begedil	OPPPPTMP
I belly	QJXPNPPP
I benne	MSPPPPPP
I bento	RKOPTMPS
I between	NLXPPOOP
I bhaji	RQQPMPOP
I bhindi	RKPPTPPP
I bing	NQVPKPPP
I biscoff	POTPMPPP
I biscuit	MSKPUJUP
I bit	WISPOOPP
I bite	KQNPUPQP
I bitter	PMVPMPPP
I black	K\\NPKQOP
I blackberry	OSMPOQOP
I blend	MPPPTOPP
I blonde	RMOPRSMP
I blue	OPOPQULP
I blueberry	ROPPPPPP
I boat	MNVPPPPP
I boiled	PMRPKVQP
I bok	PVPPLNQP
I bottle	RMRPMPSP
I bowl	NHLPXPTS
I box	UJMPSQPP
I boy	TKPPQPPP
I brain	VJPPPPPP
I break	TJPPSPPP
I breakfast	VJOPQQMS
I breezer	NPPPPVLP
I brioch	NJQPTSPP
I brisket	MQLPVPPP
I britannia	KPPPPUPP
I broccoli	PROPNPRP
I broth	MM^PJOOO
I brought	[HPPNPPP
I brown	MROPQVKP
I browny	UONPTMMP
I bubble	NMTRPOOP
I buck	WOPPONNP
I buckeye	MOPPPSPP
I buckwheat	UQNPOMPP
I bun	MKROWQOP
I burger	HMPP[QOP
I burned	ZNPPOKPM
I burrito	NRPPTMPP
I butter	NZOONOMO
I by	ZMLOMRMQ
I cabbage	PVLPOMQP
I cacik	NUNPOPPP
I caesar	MPNPRSPP
I caffeine	SPPPPOOP
I cake	QNRPTMPP
I camembert	TKQPPPPP
I candle	TLPPPPPP
I candy	ZKOPPLPP
I caramel	LPMPUOSP
I cardigan	UKPPPPPP
I carrot	PQTPLQOP
I cart	XKOPNPPP
I cashew	LOSPRSNP
I casserole	QJOPXOPP
I chaan	WOLPNPPP
I chai	PWKPNOQP
I chance	UNPPPMPP
I chapati	WHPPPWJP
I char	VLOPOPPP
I chart	TLPPPPPP
I cheddar	KSRPORNP
I cheese	OUSOSKMO
I cheeseburger	OTPPRLPP
I cheesecake	SJOPTPPP
I cheong	LMXPPPPP
I cherry	MSPPMTOP
I chicken	LOTNWRKN
I chickenjoy	OUPPPLPP
I chickpea	ONVPNPPP
I chili	MQTPNPPP
I chinese	USMPKPPP
I chip	MPRPQULO
I chive	LTPPPORP
I chocolate	MPSOTQLO
I chopped	NPSPPPOP
I chowder	NVKPROPP
I chunk	MRQPTPNO
I chutney	N[LPLNRP
I cider	PSOPNQPP
I cig	JVPPPPPP
I class	XMNPNPPP
I clementine	JPPPOWPP
I club	NMPPVOPP
I coated	MKWPSOOP
I cob	PSOPNIWP
I cocktail	OPVPJSOP
I cocoa	MNXPOOOP
I coconut	MTUPPMOP
I coffee	PZNPLLQP
I cola	PVQPMMPP
I cold	YJPPQLQP
I colour	QTPPPKPP
I combo	IWPPSPNP
I con	NZPPIPPP
I concentrate	JPTPRPPP
I congee	JVNPSPPP
I cooked	SMPPMNSR
I cooky	HWPPQPQO
I corn	JSRQOUMO
I couch	UPPPPLOP
I counter	WJPPPPPP
I couscous	KVNPQPPP
I covered	PJXPOPPP
I crab	MNUPPSMP
I cracker	JZKPQROP
I cranberry	PKWPNPPP
I crayfish	JOQPQUPP
I cream	NVQSMNOO
I creamy	OTMPSMPP
I creme	KNQQTQPP
I crepe	SMNPUMPP
I crisp	JQOPSVOP
I crispbread	KTPPPROP
I crispy	SNUPMMPP
I croissant	JNNPXTOP
I crushed	NSTPKRNP
I crust	GSVOXLNO
I cucumber	NTLPOPTO
I cumberland	MPPPPUOP
I cup	RNKPPSRP
I cure	TPPPLPPP
I curry	NXKPQPOP
I cutlet	OOXPJPPP
I dahi	QSNPQJTP
I daikon	MVRPKPPP
I dal	OSTPKNQP
I dark	MUOPPSNP
I day	UNOPROOP
I de	POUONPPP
I decadent	JPPPPVPP
I deep	KPPPPUPP
I degree	QSTOOMNO
I dessert	NPPPRTPM
I different	UPPPPKPP
I dill	SLRPPNSP
I dinner	_IOPNNOO
I dip	RUHPRPPP
I dipped	KOWPRONP
I dipping	OWKPQPPP
I dirty	KUPPPQPP
I dish	UOPPOONP
I donne	LPPPPLXP
I double	JOLSUPQR
I dough	QKRPQQPP
I down	YOPPPLMP
I dpo	VPPPPNMP
I drained	ROPPMOSP
I dressed	UJSPNPPP
I dressing	NMPQUQOO
I dried	NMPPTSPP
I drink	MOOPYOOP
I drive	VLOPPPPP
I dry	LOQPRNUP
I dulce	KUPPPPPP
I dumpling	MSNPSQOP
I dusted	VJPPPPPP
I ea	PPPPPJVP
I each	OPOPOH\\O
I easy	LSVPJQPP
I eaten	NOMPVPPP
I eating	TOOPPOPP
I edamame	NSSPJQQP
I egg	JUUNMVMN
I eggplant	OMXPLQPP
I energy	ZPIPPKPR
I english	QROPPNOP
I episode	ZPPPPFPP
I er	RROPMPPP
I espresso	OLQPPTPP
I euro	XPPPPLLP
I everything	JPPPUROP
I extra	RMPQRPOP
I f	XOPPPJOP
I falafel	RMQPPSNP
I fashioned	SNPPQOPP
I fastfood	ULPPPOPP
I fat	KOQTSLRP
I fear	LPPPUPPP
I feta	MNRPSORP
I fever	VPOPPLPP
I fibre	TPPPPQKP
I fig	QUNPLPOP
I figure	YLMOQKTP
I filled	GUTPSLRP
I filling	LKVPSPPP
I fishball	NMQPQSPP
I fishcake	UKPPPQOP
I flatbread	OKQPUPPP
I flatmate	VKPPPPPP
I flavored	MK[POOPP
I flecked	SMPPPPPP
I flight	UMPPPNPP
I floss	OVHPSPPP
I flour	HMUPUUNP
I fluffy	JPPPPWPP
I focaccia	LROPSPPP
I for	TSMMULOP
I fork	WPPPPKOP
I free	NVNPLQPP
I freekeh	TPNPNPPP
I freezing	TLPPPPPP
I french	SMPPQQOP
I fried	SQNOLUNO
I friend	WPOPNKMT
I frijole	VPOPKPPP
I from	TROOPOOO
I frosty	NUOPPPOP
I frozen	LOPPTVNO
I fruit	PPPPUMOP
I fry	STMPNPNO
I fryer	MTPPOPPP
I full	MVRPOJRP
I garden	OMMPSVNP
I garlic	QSMPOSMP
I gave	TNSPLOPP
I gazpacho	TLPPPPPP
I gelato	NQRPOPPP
I gin	JRPPRTOP
I girl	ROOPPPPP
I glace	PKVPPPPP
I go	HPPPXSMP
I goat	QSMPMRPP
I god	MWPPPLPP
I gomen	PVQPHPPP
I goreng	NXMPMPPP
I got	ZIOPNPPP
I gouda	LUPPOPQP
I grain	MVNPXIOP
I grape	QOOPLUPP
I grapefruit	KTSPMRPP
I gravy	NUUPKOOP
I greek	TLQPROOP
I green	NUMORPOP
I grilled	PKOPSPSP
I ground	G[PPPOPP
I gruyere	PMTPPPPP
I gs	LOPPNWPP
I guacamole	UNPPMPPP
I guava	PPVPMNPP
I gum	LZPPPJPP
I gummy	KSPPRPPP
I gyoza	KSMPPXNP
I h	[OPPNIOP
I had	cJMOKNOO
I haddock	RKSPQPPP
I halloumi	LSPPORPP
I ham	NNSOROPO
I hand	QROPTMMP
I happy	TPPPPMPP
I harvest	MTPPPPPP
I hashbrown	LRMPNWOP
I haul	UKPPPPPP
I have	SMSPNPPP
I head	JSTPOPPP
I hearty	MPPPPSPP
I height	TOMPPPPP
I her	OPPPPVMN
I herb	PPWPIPPP
I herbal	PNPPQQPP
I herring	WLNPOPPP
I hill	ZNJPNPPP
I home	UTOPMKPP
I honey	PTOPKSPP
I hour	OUPPOOPP
I hrs	_NPPOIKP
I hummus	TQNPLSNP
I i	XNPOMNOQ
I ice	JNZPOQOO
I iced	HVQQSRMN
I icing	NJRPVPPP
I ikan	PVMPMPPP
I impit	PMSPPPPP
I indian	NWNPNOQP
I ingredient	PZPPPGPP
I inside	OJVQQPPP
I into	PPYPHPPP
I ipa	MRLPTQPP
I is	[KLPPOOO
I ish	MNOPOORU
I island	JWPPPPPP
I it	RQNROOOQ
I italian	HSQPSSOP
I item	TOQPPPMP
I jam	SRNPONPP
I jambalaya	TLOPQPPP
I jan	VMNPPPPP
I jerky	PWMPLPPP
I ji	LVNPPPPP
I juice	MUMOSQNO
I juicy	KPPPPUPP
I junction	TPPPLPPP
I kacang	PRSPJPPP
I kale	PUMPNPPP
I kangkong	PROPNPPP
I kcl	IPPPPPSS
I khichdi	NWNPNOPP
I kia	PLVPNPPP
I kimchi	NSPPOQOP
I king	RRKPPQPP
I kitkat	MRPPPQPP
I kombucha	MONPTSOP
I kopitiam	NPMPUPPP
I kuai	ZPPPOLKP
I kueh	OPPPPWKP
I la	TLPPSMPP
I lamb	PMRPQRPP
I lane	^MJPKPPP
I lasagna	PNSPRLPP
I lassi	PXKPNPPP
I latte	NQQOVNMO
I layer	IXPPPPPP
I lean	KPPPUQPP
I leek	MPUPNPPP
I left	VPPNPMRN
I leftover	XKOPNPPP
I leg	PNQPOLUP
I lei	KUPPPPPP
I leicester	PMTPOPPP
I lemon	OTROPKPP
I lemonade	SQMPORNP
I length	SNPPSMPP
I lentil	LTSPPNOP
I lettuce	PRUPJMSP
I level	WLQPLPPP
I light	RPOPTKPP
I like	VQLPOOPP
I lime	MOPPRRPP
I lindor	KPPPPWOP
I load	TPPPPLPP
I loaded	JTPPRQPP
I loofah	PPLPUPPP
I lot	SPPPPKSP
I lowsugar	MVOPNPQP
I lua	NVMPOPPP
I lunch	]KMPLLQR
I macchiato	LOPPQTPP
I made	NNNPWPPP
I makeup	TLPPPPPP
I mandarin	KPPPOWOP
I mango	LVSONOOO
I mantou	NQOPPUNP
I margherita	IRPPUPPP
I mari	OQPPPTMP
I martini	NUPPPNPP
I masala	LRUPMPPP
I mashed	TMPPOPPP
I mate	IWOPPRPP
I maybe	PNPPPMVP
I mayonnaise	PMXOLOQP
I mcflurry	POOPOTOP
I me	YOOPJPPP
I meat	JPUPRPPP
I meatball	MMPPTSNP
I meatloaf	VJPPPPPP
I medium	YEPRPPPP
I medjool	JPPPPVPP
I meeting	VPPPPJPP
I melaka	PKUPPPPP
I melissa	LPPPTPPP
I melt	JPUPRPPP
I meringue	JPVPPPPP
I microwave	KSPPPTNP
I milanesa	WPPPJPPP
I milk	MTUNSMNN
I mill	OPMPVPPP
I min	SQPPMPOP
I mince	ONWPNPPP
I mini	KQMPTUNP
I mint	JQVPOQOP
I minute	KSOPTPPP
I miso	M]OPESOP
I mix	KTLPVPPP
I mocha	KMTPQTOP
I mode	UNNPPPPP
I mom	LQSPQPPP
I moment	TPPPOMPP
I momo	JSOPPTPP
I moon	MVPPSMOO
I moong	SONPPULP
I more	OONOPKZO
I movy	MMPPPVPP
I muesli	MWPPLOQP
I muffin	KRPPUPOO
I mukbang	UPPPPKPP
I multigrain	OMPPPUOP
I mushroom	LPYPLOQP
I mussel	NPVPKQPP
I mustard	PWMPOLRP
I my	ZONOJNQO
I naan	PXHPMWMP
I nacho	LQPPPUNP
I naked	PTPPLPPP
I nasi	VGMPWPPP
I nature	KPPPPUPP
I nd	^OPPPENP
I needed	WJSPMPPP
I new	PUNPMSNP
I next	UNMPPPPP
I nibble	TLPPPNPS
I night	XHOPQPPP
I nigiri	MPMPRWMP
I nikuman	KRPPPSPP
I no	OQMUNKTP
I nonfat	JQSPPWNO
I noodle	LPZOQMNO
I nori	OOXPKOQP
I normal	LQPPPOSP
I nos	PPPPPMTP
I not	SQORMPOP
I nothing	MOVPOQPO
I now	SONPONTO
I nt	TOLPROOP
I nugget	MTLPRTMP
I nut	OQSQSLOO
I o	SSLPPPPP
I oat	ITTOUQKO
I oatmeal	PLOPXNPP
I off	TOOPQNOP
I oj	MTOPPQOP
I old	IOWPPQPP
I olive	PVNPIRQP
I onigiri	OTMPPQPP
I onion	NPUQMPPP
I only	LNYONMTP
I oop	NPPPOOTO
I open	TOOPOLPS
I orange	KSRPNRPP
I order	XHPPOPNS
I ordered	VJPPPPPP
I origin	JSPPSPPP
I original	KVPPONSP
I orzo	PRLPVMPP
I other	MNOPVPPP
I out	_KLPNONP
I overnight	VLOPRMPP
I p	ZPPPOHNR
I pack	RMNPTTMN
I packet	IORSRRPP
I pad	KVPPPPPP
I palm	IQPPPVQP
I palya	PVLPNPPP
I pan	HYOPROPP
I pancake	QNSPPQMP
I panini	SKMPYLPP
I papad	OWJPOROP
I papaya	MQUPLPQP
I paracetamol	VPPPPJPP
I parmesan	PVOPLORP
I parsnip	SQOPMPPP
I party	UNOPQSKP
I passionfruit	JRRPNSPP
I past	[LPPOJOP
I pasta	QNMPUPPP
I paste	NOYPKPPP
I pastry	LPTPSMPP
I patty	PMUPNOQP
I pav	ONNPRYKP
I pea	TUQOOIPO
I pear	LSKPUQQP
I pecan	OLSPOVNP
I peda	LOTPQPPP
I peperami	LPPPPTPP
I pepper	OL[PMNPP
I percik	PVMPMPPP
I perfectly	LPPPPUPP
I persimmon	LPPPOVPP
I picking	ULPPPPPP
I pickle	PWMPMPPP
I pickled	NTOPNQPP
I piece	TJQPSNPP
I pig	UMOPMSPP
I pillowy	LNPPPXPP
I pineapple	OMTPOSNP
I pistachio	JNRPOVQP
I pita	MQQPOVNP
I pithla	PPPPPLTP
I pizza	TINPVQOP
I place	WONPPMPP
I plan	VJPPPPPP
I plantain	NMUPQOPP
I plate	ISOPQOPU
I platter	KQOPRPPS
I plum	MVOPLRPP
I plump	JPPPPWPP
I pm	ULPPROPP
I pocket	NIOPZPPP
I pod	KNQPPVPP
I podcast	VPPPOLOP
I poh	PPTPMPPP
I poha	TNPPPNPP
I point	ZMNPNMPP
I poke	TMOPTMPP
I pond	TPPPPLPP
I pop	PTRPKPPP
I popcorn	QKSPTPOO
I pork	IMWOTSOO
I port	UPPPPKPP
I posture	UKPPPPPP
I potato	RQTOPMNO
I powder	NMXQMOOP
I pox	UKPPPPPP
I prep	YLPPKPPP
I president	HXPPPPPP
I pretzel	JOOPQXOP
I price	YLPPPPLP
I pringle	NPPPPSPP
I prosecco	LOPPPUPP
I protein	RQQPYLIP
I provolone	MQWPKQPP
I puree	NVPPMPPP
I puri	OQPPPULP
I purin	MSPPPPPP
I purple	RKUPNPPP
I purring	TNOPPPPP
I purse	OOUPNPPP
I quartersugar	PPQPNOSP
I quick	UPPPPKPP
I raisin	LPSPNSPP
I raita	OYKPNPPP
I ramen	UPOPQKPP
I ranch	MXPPMOPP
I range	LTPPPPPP
I rare	PPUPLPOP
I rasher	OPOPOMVP
I rassa	OPPPUONP
I rather	KPSPOTPP
I rava	LSPPPPPP
I raw	QPLPMPWO
I rd	YNOPPKPP
I ready	QNOPPVNN
I real	VPPPOKPP
I really	XMPPNONP
I recipe	VOOPONOP
I regret	VPOPKPPP
I removed	JPXPNPPP
I ribbon	LPRPNTPP
I rican	NPNPUPPP
I rice	PWSNNUHN
I ricotta	LRRPRPNP
I ride	MPPPTPPP
I rigatoni	OLPPUPPP
I ring	L[IPPPPP
I ritz	MPPPPSPP
I road	TORPLPPP
I roasted	JUQPQULP
I roll	JMOO]JTP
I rolled	OMTPQPPP
I romaine	MNTPMNUP
I romcom	WKPPPOPP
I room	KPVPPPPP
I root	OKRPSQPP
I roti	PTJPK[KP
I rotli	PPPPOULP
I round	TLOPSNPP
I rum	RMTPLQPP
I run	YKPPMPPP
I rutabaga	OVNPMPPP
I sabzi	OUPPKQOP
I sagu	NWKPPPPP
I said	XMPPMPPP
I salad	MWKOUMPP
I salami	NPSPOTLP
I salmon	PSMORRNO
I salsa	MSRPNNSP
I salted	HRTPUPNP
I saltine	MOOPQVOP
I sambal	PVNPKPPP
I samosa	KRPPPXLP
I sandwich	JLMO\`QON
I sashimi	PWJPPPPP
I satsuma	LSOPMUPP
I sauce	KSPPVONO
I sausage	PLTORSMO
I say	XKOPOOOQ
I scallion	OUKPQQOP
I scallop	MTPPOPPP
I scented	VJPPPPPP
I scone	LSNOPUOP
I scoop	OSOPLUOO
I scrambled	VKRPPMPP
I scratching	PVLPOPPP
I sea	NVPPQJPP
I seasoning	JRTPQPPP
I second	JPPPQRSP
I seed	LQTPQMQP
I serving	PMPPPTPP
I sesame	LOTPNRQP
I set	WLOPOMQR
I shake	MVPPOQPN
I shaped	UOLPPPPP
I shell	HQZPNPPP
I shiso	PMVPMPPP
I shop	[MMPLOPP
I shot	HVSPPPPP
I shredded	ORRPLORP
I shrimp	KPXONQOO
I side	MYKPNQMR
I single	EOSPQYPP
I sitting	UPPPPOLP
I size	PONPISWO
I sized	SIPPPUPP
I sizzling	LPPPPTPP
I skinless	MKPPWPPP
I sliced	LNWPLSPP
I slow	TLOPQPPP
I small	LTPQPOPP
I smallish	KPPPPOWP
I smoothy	NMOPWPPO
I snack	UOOPPKOS
I snapple	NUOPNPPP
I snowpea	PSPPNPPP
I soaked	RKPPQTOP
I some	XNKOPPPP
I soup	LVPOSPMO
I sourdough	NPQPQSMP
I soy	LYNONPPO
I spicy	ORQOSOMO
I splash	LUPPOPPP
I spray	KQMPUPSP
I spread	NWKPPPPP
I squash	MRUPNPPP
I st	aMNPOGNP
I stack	SMPPPPPP
I stand	JVPPPPPP
I star	]KNPOMNP
I steak	OMVPPOQP
I steamed	NJPPSVPP
I steaming	LPPPOUPP
I step	VLPPOPPP
I stew	OUMPSNPP
I stick	MXNPNOPP
I still	XKNPPPPP
I stirfry	OKMPWTNP
I stirred	KQSPQPPP
I stone	\\OOPLMMP
I stop	VPPPPMMP
I straight	JSSPPPPP
I strawberry	MRMPSQQP
I street	VSKPMPPP
I strength	OVRPQKMP
I strong	WPMPMOPP
I stroopwafel	IPPPPWPP
I style	UOPPMOOP
I sua	PRNPPPPP
I suam	MTPPOPPP
I sub	PIMPYPPP
I succulent	KPPPPVOP
I sugar	UNTPQNLO
I sugarcane	MSPPPKUP
I sulfate	OOMPUPPP
I sunny	KPPPOWPP
I sweetener	ONMPVPPP
I syrup	MYQPLOOP
I taco	IROPVQPP
I tagliatelle	OLOPVPPP
I tahini	SUKPMRNP
I tataki	NVMPPPPP
I tea	LVNOTNPO
I team	UNQPOOOP
I teh	QLSPQKUP
I th	\\PPPOINP
I thecha	OWNPKPPP
I thi	RTPNPMPP
I thing	JORPOPWP
I thoran	PQLPSPPP
I through	UOLPPPPP
I time	[MNPPLNP
I ting	LPPPPUPP
I tip	VLNPORPP
I to	WTMOLNOO
I toast	LXMOQSMO
I toasty	MLOPVRPP
I today	YHOSQNOP
I toffee	PMUPNPPP
I tofu	LOTORPPP
I together	RMRPOPLU
I tomato	MSTPONPP
I too	SULPPLQP
I topping	JQSPTPPP
I torn	MPUPNPPP
I tortellini	LPPPTPPP
I tortilla	LMTOOZLO
I tossed	NNTPONSP
I total	SNQPOKQS
I tough	XPPPOJPP
I towering	JPPPPVPP
I town	JXNPPPPP
I traffic	SPPPPMPP
I train	[KNPPMOP
I treat	VOMPRMPP
I trifle	XTOPOFPP
I truth	NWPPPKPP
I tub	RQMPOPRO
I tuesday	SMPPPPPP
I turkey	OTPOPPOO
I turned	ROPPPPPP
I turnip	OTNPOPPP
I type	IPMPZPQO
I ula	JPPPORUP
I until	UPMPNPPP
I up	ZLOPMPPP
I vada	MLWPNTNP
I valley	FZPPRPPP
I vanilla	GXOPWPNP
I vegan	NSMPROPP
I vegetable	LSROQPNO
I vera	PULPPPPP
I vibe	RKWPLPPP
I vinegar	ORSPMPPP
I vitamin	NOOPUPPP
I vodka	PNNPTPPP
I wafer	KOVPMTPP
I waffle	KOQPSRPP
I walk	VNOPRLPP
I walnut	OOOPNXMP
I warm	NPNPNVPP
I was	[QKONMNO
I water	MTWOKNOP
I watermelon	TJSPMTOP
I way	TMTPMOPP
I week	XJPNQOPP
I weetabix	MNPPPVOP
I weight	OOVPNNPP
I went	XJPPOPPP
I were	\\LPPKNOP
I wheat	JTRPPQOP
I whey	NONPRUOP
I which	IWPPPPPP
I while	LUOPROPP
I white	KPUORSMO
I whole	MPNPVPOP
I wine	RKVPPNPP
I won	ZOMONONO
I wonton	LXSPOLOP
I worth	POPPOWPK
I wot	OSRPMPPP
I wrap	MIOP\\OQP
I wrapped	KOYPOOPP
I y	MPVPNPPP
I yakult	MTLPOTPP
I yogurt	NQPOTQON
I youtiao	MOTPKVOP
I yuan	XMPPPOLP
I zero	MUMPRPOP
I zucchini	MVKPOTOP
I \u8150\u76ae	MPVPMPPP
I \u867e\u6ed1	PPVPJPPP
I \ube7c\uace0	KNOWPPPP
I! #02	UMPPOPPP
I( #exactg	K\\JOOOQP
I( 1%	OPKPWPPP
I( energy	OVNPNPPP
I( my	XHPPPPPP
I) , #exactg	MPNPTLVO
I) at	SOUPJPQP
I) for	OPLPVPPP
I+ #exactg	OUMPPPPP
I+ pickle	PPTPLPPP
I, #01	QQOONNTO
I, #02	PUNOPLSO
I, #exactg	INMO^MTO
I, #exactoz	QTMPNOQP
I, #w0half	UOSOLNOP
I, a	ZJRONNOO
I, after	QMVPKPPP
I, and a	RSNPOLTO
I, and i	OWNPLPPP
I, and vegetable	OJJP^PPP
I, asked	PTRPJPPP
I, at	NPTPPPOP
I, ate	UPQONPNP
I, bacon	LNXPOPPP
I, banana	RJRPQPPP
I, before	NPUPMPPP
I, boiled	NRUPNPOP
I, butter	NQTPMPPP
I, cabbage	PNUPMPPP
I, came	SONOQPPP
I, caramel	QMPPRPPP
I, cheese	PMHP[PPP
I, chili	PNOPSPPP
I, chip	UOPPPPMP
I, cream	UPLPOPPP
I, cucumber	OPSPOOQP
I, decaf	OPMPTPPP
I, diet	PPKPUPPP
I, drained	NOUPNPPP
I, eaten	QTOPNOPP
I, egg	QLPPSOQP
I, energy	STLPNOPP
I, fat	NOIP[PPP
I, figure	MOSPOOTO
I, freshly	SORPMPPP
I, grilled	QMVNNPPP
I, had	XPRNLOMP
I, homemade	MGLPaPPP
I, i	YKOOPMRO
I, it	MQSPOOQO
I, juicy	QOPPPPPP
I, lettuce	PNUPOOPP
I, milk	PKTPQPQP
I, mushroom	MTOPQPPP
I, no	ZKMORNQN
I, oatmeal	TNPPPNPP
I, onion	PNTPOPPP
I, or fried	PPLPTPPP
I, plain	NPRPNOSP
I, pork	LPTPPNRP
I, potato	MSLPUPPP
I, puerto	PMOPVPPP
I, restaurant	PLKP[PPP
I, rice	TNKPTNQP
I, roasted	MUTOKPPP
I, skinon	NNPPVPPP
I, soy	PRNPPPLT
I, sprout	PTLPPPPP
I, that	UQOPLPPP
I, then #02	PTIPTPPP
I, then #exactg	LXLPQOQP
I, vegetarian	PPLPUPPP
I, which	JOIOdNNO
I, with bean	PPMPSPPP
I, with cheese	NOIPZPPP
I, with cream	LPNPVPPP
I, with gravy	NONPVPPP
I, with my	KPWPNPPP
I, with oil	OPLPVPPP
I, with tomato	LPOPUNRP
I, zucchini	PQTPKPPP
I- #01	TSOPNONP
I- #02	ULPPRNOP
I. a	YKPPPPPM
I. banana	UMPPPPOP
I/ #02	KSNPPUPP
I/ #exactg	LSQPORNQ
I/ baked	PSJPTPPP
I: #0000	WOPPPLNP
I: #01	WMPPQNOP
I: #02	YHPPQOOP
I: #03	UPPPRMNP
I: #04	^OPPMKMP
I: #05	UOPPPMPP
I: #exactg	SSPPMNPP
I: a	VKPPPPPP
I: energy	WLPPPNPP
I: figure	VRPPPLMP
I; #exactg	MUMORNQO
I^ ^	UROORESP
I_ \u4eba	VPPPPPJP
I_ \u4ed4\u7fc5	OVPPPKPP
I_ \u5206	PPWPMNOP
I_ \u5269	WNLPOPPP
I_ \u540e	TLPPPPPP
I_ \u5473	PNUPNPPP
I_ \u5976\u8336	MWOPNOPP
I_ \u6d77\u5e26\u4e1d	NVNPNPPP
I_ \u70b9	VLPPPPOP
I_ \u81b3	OPOPPNVO
I_ \u83dc	KPSSOPPP
I_ \u8c46\u6d46	NXKPORNP
I_ \u9505\u8d34	KUPPPPPP
I_ \u9985	PJTPRPPP
I_ \ub9db	POWPJPPP
Ia \u83dc	OUMPOPPP
Iand #01	OSMPSOQP
Iand #02	LVNOPNSP
Iand #03	NVKORRNO
Iand #exactg	MSPPRPPP
Iand #exactoz	PNVPMPPP
Iand #unitbowl	MQRPNPRP
Iand #unittablespoon	OQOPTPPP
Iand #w2a	QXMPLPPP
Iand a	KXQNQNON
Iand almond	PSQPLPPP
Iand asize	NXJPPPPP
Iand aunitglass	NTOPRNOP
Iand aunithandful	NVMPPPPP
Iand aunitspoon	NUOPNPPP
Iand aunitspoonful	OTLPQPPP
Iand aunittablespoon	PSNPOPPP
Iand avocado	OVKPPPPP
Iand baby	PMSPPPPP
Iand bacon	MLVPQPPP
Iand bean	PQQPOPPP
Iand beef	PKVPPPPP
Iand boiled	NPQPNOTP
Iand broccoli	MZLPMOQP
Iand cafe	PTLPPPPP
Iand cashew	MNVPOPPP
Iand cauliflower	PJWPOPPP
Iand chamoy	PTLPPPPP
Iand cheese	OPUOOOPP
Iand chive	PLVPOPPP
Iand cilantro	OLVPPPPP
Iand coconut	KTQPPPPP
Iand coleslaw	PTLPPPPP
Iand corn	NVNPNPPP
Iand crisp	PUKPPPPP
Iand dried	NNWPNPPP
Iand egg	NMSPSPPP
Iand energy	JSNPROUP
Iand extra	NZIPPPPP
Iand fragrant	UPNPMPPP
Iand fruit	PQRPMPPP
Iand ginger	MLSPTPPP
Iand gravy	PTPPLPPP
Iand green	PRSPLMSP
Iand gruyere	PJVPQPPP
Iand guacamole	LWMPPPPP
Iand had	XHTPOOOO
Iand her	WLNPOPPP
Iand honey	PWNPLPPP
Iand hot	NUOPNPPP
Iand hundred	PKVPPPPP
Iand i	ZJNOOOPO
Iand jam	ULLPTPPP
Iand just	SNPPPPPP
Iand lettuce	OMVPNPPP
Iand meat	PIPPWPPP
Iand milk	NNRPSPPP
Iand mince	OMUPPPPP
Iand minced	PKUPPPPP
Iand oil	PNVPMPPP
Iand onion	MOVPOPPP
Iand orange	TOPPLPPP
Iand paneer	PKVPPPPP
Iand passionfruit	POTPLPPP
Iand pea	PUQPKPPP
Iand pecorino	OMVPMPPP
Iand pickle	RMRPPPPP
Iand pita	NTNPPPPP
Iand pork	OMLPXPPP
Iand potato	NLPPWPPP
Iand red	QMQPRPPP
Iand ricotta	MLYPNPPP
Iand roasted	OULPPPPP
Iand simple	VPLPNPPP
Iand slaw	PLUPPPPP
Iand soda	ONUPNPPP
Iand sourdough	PUNPMPPP
Iand spinach	OWJPPPPP
Iand sprout	MMUPPPPP
Iand stick	WIPPPPPP
Iand swiss	LVOPOPPP
Iand tea	RSKPOORP
Iand teh	PVIPQPPP
Iand toast	MYJPPPPP
Iand tomato	KMTOUPPP
Iand tonic	OPLPVPPP
Iand turf	LTPPPPPP
Iand vegetable	MLRPUOPP
Iand vinegar	PNWPKPPP
Iand wedge	PULPPPPP
Iand white	KTOPQPPP
Iand wild	PPLPTPPP
Iand yogurt	PTIPSPPP
Iand yolk	PMTPOPPP
Iand yuzu	WKOPPPPP
Ibut i	YIOPPOOR
Ibut it	UMNPPPPP
Iin #exactg	VPOPLPPP
Iin #unitbasket	XMKPPPPP
Iin #unittablespoon	UPMPNPPP
Iin a	TGWOOOPP
Iin aunitteaspoon	SPRPKPPP
Iin blanket	LRRPPPPP
Iin chocolate	VOOPMPPP
Iin dark	VOOPLPPP
Iin egg	WONPMPPP
Iin for	VMPPNPPP
Iin it	RMRMRPPP
Iin milk	VOOPLPPP
Iin my	ULPPOPPP
Iin oil	KPUPQPPP
Iin red	UPMPOPPP
Iin sauce	MPNPTPPP
Iin springwater	PJVPPPPP
Iin sugar	WPNPLPPP
Iin the afternoon	TPQPONNP
Iin the middle	OKWPPPPP
Iin the morning	TRPPPNLP
Iin the oven	VKPOPPPP
Iin water	VMOPNPPP
Iin white	TLSPMPPP
Iof #03	SOPPPOOP
Iof #exactg	VLPPOOPP
Iof #unitcup	UPPPPKPP
Iof a	XIPPOQOP
Iof broccoli	WPOPPJPP
Iof butter	OMPPPVOP
Iof buttermilk	OMPPPTOP
Iof cake	\\OPPPFOP
Iof chicken	MOPPPXMP
Iof chili	NNPPPTPP
Iof chocolate	OMPPPUOP
Iof chorizo	VLPPPOOP
Iof cream	TKOPPRPP
Iof crunchy	NMPPPWOP
Iof eggplant	WPMPMPPP
Iof frylight	TLPPPPPP
Iof heaven	VPPPPJPP
Iof her	NMOPOWPP
Iof his	INPPPXQP
Iof homemade	POPPPRPP
Iof humble	VPPPPJPP
Iof it	MPOPOMYP
Iof kimbap	VJPPPPPP
Iof milk	MMOPO[NO
Iof my	UNOPPOPP
Iof oatmeal	NMPPPVPP
Iof orange	RJPPPSPP
Iof parmesan	UJOPOTPP
Iof pineapple	UPPPMOPP
Iof plain	MOPPPUPP
Iof pork	WPPPMMPP
Iof protein	SPTPPJOP
Iof raisin	MOPPPUPP
Iof red	QVPPNKOP
Iof regret	UPPPPLPP
Iof rice	VNOPMSNO
Iof sake	WJOPPPPP
Iof salad	MPPPNVPP
Iof salmon	ROPPMUOP
Iof salt	WPOPPLOP
Iof spaghetti	IPPPPXPP
Iof tea	UPQPNNOP
Iof the crop	VNNPNPPP
Iof the little	UPPPPNNP
Iof the pie	UPPPPKPP
Iof them	FPPPPM^P
Iof tomato	QNNPMXNP
Iof tuna	KNPPPWPP
Iof us	TOPPPMPP
Iof water	VMPPPMPP
Iof wheat	LTPPPPPP
Iof white	RUOPOLOP
Iof worm	SPPPPMPP
Ion a	MJRPWOQP
Ion it	SPROLPPP
Ion multigrain	OMPPRPRP
Ion my	WKPOPOQP
Ion rice	MLWPPPPP
Ion rye	OMRPRPPP
Ion sourdough	MKSPUPPP
Ion the cake	WLNPOPPP
Ion the cob	PVKPQPPP
Ion the label	PPPPOPMT
Ion the side	P\\GPNPPP
Ion the table	MVPPMPPP
Ion the train	NTQPLPQP
Ion toast	GUUPPPPP
Ion top	PVJPPPPP
Ior cream	PPLPTPPP
Ior dark	OPNPRPPP
Ior green	PPLPUPPP
Ior margarine	PMNPUPPP
Ior nut	SMONSPPP
Ior onion	OLMRUPPP
Ior pork	PNJPXPPP
Ior reducedfat	PPMPUOPP
Ior tomato	POOPRPPP
Ior white	PLNPWPPP
Iplus a	LUORMPPQ
Iso #w0half	RNOPPNOS
Iso #w2	VOPPPONO
Iso a	VMPPPNPP
Iso i	LYNPOPOP
Iso just	TMPPPOPP
Ithe #unititem	VOOPLPPP
Ithe cat	VJPPPPPP
Ithe rest	VMOPOPPP
Ithe rice	YJOPOPPP
Ithe toast	TLPPPPPP
Ithe trimming	LPVPNPPP
Ithe wall	LPPPTPPP
Ithen a	USMOOOON
Ithen extra	LXMPQPOP
Iwith #02	KUMPSOQP
Iwith #exactml	TOKPRPPP
Iwith #unitcup	TMTPMNPP
Iwith #unitslice	IWNPSPQO
Iwith #unittablespoon	WQMPLPPP
Iwith #w0half	QLVPNPPP
Iwith a	MRPPRNQQ
Iwith all	PPUPLPPP
Iwith aunitbit	MTPPOPPP
Iwith aunitteaspoon	VQLPNPPP
Iwith bean	QRQOMOQP
Iwith beef	TNPOOOPP
Iwith butter	JTSPNORP
Iwith cabbage	UNOPOPPP
Iwith caramel	PPMPSPPP
Iwith charsiu	POSPNPPP
Iwith chicken	WNNPNPPP
Iwith chorizo	LUPPPPPP
Iwith condensed	UPSPKPNP
Iwith crab	KQPPUPPP
Iwith cream	VPMPPPNP
Iwith curtido	ONLPWPPP
Iwith egg	OOTPOPPP
Iwith ham	PTNORNPP
Iwith light	MQMPVPPP
Iwith mango	MORPTPNP
Iwith meat	KQPPTPPP
Iwith melted	KRPPSPPP
Iwith milk	RXKPKOQP
Iwith mushroom	QMOPSPPP
Iwith my	KVPPNPPQ
Iwith nutella	OVOPPJRP
Iwith oat	PTNPNPPP
Iwith olive	PUKPPPPP
Iwith pickle	MPPPSPPP
Iwith potato	IPSPRPRP
Iwith rice	MNNOYOPP
Iwith soda	UORPJPPP
Iwith steamed	PNTPOPPP
Iwith sweet	NORSNPQP
Iwith white	KQNPTPSP
Iwith \u73cd\u73e0	NOVPOPMP
I\u00b6 figure	MSPPOPRP
I\u00b6 lunch	PUPPKPPP
J#0,02	PPVPNPMP
J#01	NVMORRNN
J#01size	OSRPLQOO
J#02	RSQNSPLM
J#02size	LPWPMPRO
J#03	QSPOPSKO
J#04	NQPORNQQ
J#05	MONOOVSO
J#exactfloz	SNPPOPQP
J#exactg	LWSPOPNL
J#exactl	OPWPJPPP
J#exactlb	OPUPNOPP
J#exactml	LWJQRORO
J#exactoz	NVKORQOO
J#unitcan	PTSPJPPP
J#unitfinger	TMSPMPPP
J#unititem	SSPPMPOO
J#unitlink	OTNPPPPP
J#unitpack	PNNNSNRR
J#unitpacket	OSOPPKUP
J#unitpiece	TUNPLMPP
J#unitpint	UPMPMPPP
J#unitplate	RTGPROQP
J#unitpump	PKMPXPPP
J#unitscoop	KNSPTSOO
J#unitshot	RPLPSPPO
J#unitslice	MXLOSQMO
J#unitspoon	LRMPTPPP
J#unitsquare	OOMPYMPP
J#unittablespoon	LOQOSXKO
J#unitteaspoon	PPKPVQOP
J#unittub	MSOPRPPP
J#w0a	ORJPSRPO
J#w0half	SVOOQKOO
J#w0quarter	SPRRLOMP
J#w0shared	XMNPPLPQ
J#w1	SSMPOQMP
J#w2	TSMOQNPO
J#w2size	LPVPOPPP
J#w4	VOPPQOKP
J#x2	PUMPNROP
J100%	MPMPVPPP
J50%	MTNPQPPP
J^	UTPKWKPL
Ja	VPMLVPOM
Jabura	PNTPMPQP
Jacai	QOSPLORP
Jadded	SUOPMMQO
Jaffogato	QKUPPPPP
Jafter	WSKNPMNR
Jafternoon	RLTPOPPP
Jahi	PKUPPPPP
Jaioli	PNNPUPPP
Jaiyu	LLXPOPPP
Jaka	MSKPUPPP
Jalfredo	OVMPNPPP
Jall	YKOONQOP
Jalmond	PSTOMQLO
Jaloo	TQNONSMP
Jam	WROOLLRO
Jamericano	PTLPPQPP
Jamritsari	PTNPNMSP
Jantipasti	PMVPNPPP
Jappam	SQLPPPPP
Japricot	OTNOPMSP
Jarancini	UPPPLPOP
Jare	WMNPOPPP
Jarla	NPPPVONP
Jartichoke	KRUPOPPP
Jarugula	NJQPTQQP
Jas	]GNOOPPP
Jasahi	OPMPTPPP
Jasize	USNOMNPO
Jasparagus	LNOPVPPP
Jat	]RHNMSLO
Jate	SRNPMOOQ
Jau	WOOPNMPP
Jaunitbag	OONPVPOO
Jaunitbit	SVNPJOPO
Jaunitbowl	OTROMPOO
Jaunitbox	JPOPUPSP
Jaunitcan	UNLPTOOP
Jaunitcup	SUKOQOOO
Jaunitglass	ZPIOONRP
Jaunithandful	NQMPSSOO
Jaunitpack	OLOPWPPP
Jaunitpint	VQOPNKNR
Jaunitside	SPRPKPPP
Jaunitslice	OMSOQQPO
Jaunittin	PPVPKPPP
Jaunt	JVPPPPPP
Jauntieanne	RPSPKPPP
Javocado	VLOPPRNP
Jb	WROPMOMO
Jbaby	TPTPJLQP
Jbadam	MSSPNPPP
Jbailey	LPPPPNOV
Jbajra	PPPPPLUP
Jbaked	QRPOLQQO
Jbakery	TNPPPRMP
Jban	PKVPOPPP
Jbanana	UNVOKNOO
Jbanh	QNVPNNPP
Jbar	NMMOUQVN
Jbarbecue	RRLPOOSP
Jbase	UPPPKPPP
Jbaskinrobbin	LPQPSPPP
Jbatata	KUNPOTPP
Jbattered	NTOPNTMP
Jbean	RQNOQRNO
Jbeef	QMTOQOPO
Jbeehoon	QQSPKPPP
Jbell	RPSPKPPP
Jbelly	PPLPTOQP
Jbetween	VOQOOMQN
Jbhaji	TIUOOPPP
Jbhakri	OVKPPPPP
Jbig	ULSPNNRO
Jbindaetteok	SOKPRPPP
Jbircher	OUOPLPRP
Jbirthday	PKOPWOPP
Jbit	OPMONUOR
Jblanched	MTSPLPPP
Jblended	JMZPPPPP
Jbloody	UNSPJPPP
Jblt	QHWPPPPP
Jblue	PJTOSPPP
Jblueberry	TPLPQRMP
Jboba	RLPPRPPP
Jboiled	RYNOGORO
Jboston	PPLPSQPP
Jbottle	RSQPOMOP
Jbowl	OKUQQPPO
Jbpm	UPPPPNPM
Jbrain	\\GNPPPPP
Jbran	QRMQONPP
Jbrewed	DOZPSPPP
Jbring	SNPOPPPP
Jbritannia	MSNPVPMP
Jbroth	PJSPUNPO
Jbrought	JVPPRPPP
Jbrown	ONJO[ONQ
Jbrunch	KQQOOTPP
Jbudae	OKWPOPPQ
Jbuddha	MPRPSPPP
Jbuilt	RKWPLPPP
Jbuldak	PTIPTPPP
Jbulgur	OYOPIPPP
Jbunny	PLTPPPPP
Jburger	QLSSNQLS
Jburrata	OVLPNORP
Jburrito	NMSPSNQO
Jbutter	NQMOXNQN
Jbuy	UPLPPPPP
Jby	TJQOPTOP
Jcabbage	LPNPSSPO
Jcafe	WPNPQMLP
Jcafeteria	PMQPRPPP
Jcai	RJXPJRPP
Jcake	NRNOSNRO
Jcalifornia	PRKPSPPP
Jcamembert	VOOPMPPP
Jcan	VRLONPOP
Jcandy	RQKPRPPP
Jcane	MVPPNPPP
Jcanned	KRSPQOQO
Jcap	ROLOSPPP
Jcappuccino	QOLPUPMR
Jcaramel	OJRPUPRP
Jcarrot	RKUPPRKR
Jcart	MIZPPPPP
Jcashew	TNKPSPPP
Jcauliflower	PVNPJPRO
Jcava	PIVPQPPP
Jcelebrated	KWNPPPPP
Jcelery	PRQPLROP
Jcelsius	NPNPTPPP
Jcevich	XPLPLPPP
Jchaat	PIWPPPPP
Jchamomile	TPPPPMPP
Jchap	PRRQKPPP
Jcharsiu	LTQPRQMP
Jcheddar	NMROTQOO
Jcheese	PPQOSQMO
Jcheeseburger	OMTOSNOP
Jcheesesteak	NPSPPPPP
Jcheong	PLUPOKUP
Jcherry	KLWPOQTP
Jchia	QMUPMPQO
Jchicken	QONPTOPO
Jchickpea	OTMQNQPP
Jchili	PRJPUPPQ
Jchilled	WKOPOPPP
Jchip	QOMORPQR
Jchipotle	OQUPKPPP
Jchobani	ROTPOQLP
Jchocolate	SKJOZPOP
Jchoi	OQUPKPPP
Jchole	SMROPPPP
Jchop	HTNPWOQP
Jchor	SNTPKPPP
Jchorizo	RLVPMPPP
Jchose	TLPPPPPP
Jchwee	PNUPNPPP
Jciabatta	OPUPLQPP
Jcilantro	OQLOWPPP
Jcinnamon	QKQPTNQP
Jclam	OSROMQOP
Jclaypot	PJVPPPQO
Jclear	PMSPPTMP
Jclient	LUPPPPPP
Jclose	TPPPPLPP
Jclotted	PTQPJRPP
Jcluster	LPPPPPTP
Jcoated	PNLOWPPP
Jcod	PTOPNNPQ
Jcoffee	PNPOTQPN
Jcold	ZRKOLQMO
Jcomposed	PJVPPPPP
Jcongee	OULPPQPP
Jcooked	PPORQNQO
Jcooky	QJLO[POO
Jcorn	TRRNLOPP
Jcorned	PNTPOPPP
Jcorner	TNJPTPPP
Jcornflake	PTMPOPPP
Jcoronation	PJOPWPPP
Jcost	TLPPPPPP
Jcosta	PMOPUPPP
Jcottage	QTPPKOQP
Jcould	VPPPPJPP
Jcountry	OPVPLPPP
Jcouscous	LRSPPPOP
Jcovered	OTLPVLPP
Jcrab	NNRPROQP
Jcracker	QTLOOQNP
Jcranberry	IUNPTSNP
Jcraving	VKOOQPPP
Jcream	QUQOKPPO
Jcreamy	MOLPXPPP
Jcrisp	MSOOPRPO
Jcrispy	POPPQSMP
Jcroissant	UPPRPJPP
Jcrouton	RMUPMPPP
Jcrumble	TSMPPLPP
Jcrumpet	NVOPMQPP
Jcucumber	PRQQMRLR
Jcullen	UPPPPKQP
Jcumin	LOOPVPPP
Jcup	UOOPMPPP
Jcurry	MPUPPQLQ
Jdad	TNPPPNRO
Jdahi	SNNPPQPP
Jdaifuku	KMSPPPUP
Jdaikon	MO]PHRNP
Jdal	RXOPFPOS
Jdan	PORPKNVP
Jdanish	NOUPPOOP
Jdark	POPPSONQ
Jdate	XQLOQKPO
Jde	QNRPLQQP
Jdeal	PPKPVPPP
Jdegermed	PPLPTPPP
Jdemi	PUKPPPPP
Jdessert	MTOPMSPP
Jdeviled	OONPVMQP
Jdevoured	UKPPPPPP
Jdidnt	TGK\\NPPP
Jdiet	WNNPQNNP
Jdig	MOVPOPPP
Jdigestive	KSPPQPQP
Jdim	MSPPQQOP
Jdined	LVOPPPPP
Jdinner	IRROQTPP
Jdipped	PQMPSPPP
Jdirty	POYPKNOP
Jdoenjang	PTLPORPP
Jdog	WPQONNMO
Jdont	VPPPPJQP
Jdou	PQLPOUOP
Jdouble	LKTNWRNP
Jdoughnut	LQOPRQSM
Jdr	PNIPYPPP
Jdrained	OXKPNPPP
Jdrank	XIPPPQPP
Jdried	MUPPNPOP
Jdrink	NPMPVPPP
Jdriving	TNOOPPPP
Jdu	SSQPIPPP
Jduck	QUNQKNRP
Jdumpling	USJNOPQP
Jdusted	WPNPMPPP
Jdying	VPPOPLPP
Jearl	PPLPVOOP
Jeasy	SRMPJQSP
Jeat	TKHPYPPP
Jedamame	MSTPMSMP
Jegg	RORNNSOO
Jeggplant	PORPOSNP
Jelse	YKOONPOP
Jempanada	YPMPMMPP
Jenergy	\\PIOSPKM
Jenglish	RSJQRPNP
Jenjoyed	UOOPOOPP
Jespresso	SPSOMQMP
Jess	VOLPPPPP
Jeveryone	[HPPPMPP
Jew	MUPPPPPP
Jextra	QZMOKOPO
Jfafda	PSPPMPPP
Jfairy	QKVPOPPP
Jfajita	QKWPNPPP
Jfan	LNVPPPPP
Jfashioned	MPSPNPSP
Jfeatured	ULPPPPPP
Jfiber	PPPPVOLP
Jfibre	OORPVOLP
Jfigure	LTMOVPNP
Jfilled	PNNOWOOO
Jfilo	OOTPOPPP
Jfirm	QPTPKPPP
Jfirst	VQNOMNQP
Jfishcake	OSMPQPPP
Jflake	SRKPOQOP
Jflan	OMLPWPPP
Jflapjack	MPRPOPTN
Jflat	YPPPMNNP
Jflatbread	NLVPPPPP
Jflathead	PTPPLPPP
Jflavored	LONPSPVP
Jflight	WOMPPOOP
Jfolded	IQWPPQOP
Jfood	JXPPNPPP
Jfor	XMRONMPN
Jforgot	UMOPPPPP
Jfrancomanca	PPPPTNNP
Jfrappuccino	OPMQRNTP
Jfreekeh	PPVPKPPP
Jfresh	TLQOQPNP
Jfridge	OSOPMPRP
Jfried	SRPPLQOP
Jfrite	PLSPQROP
Jfrom	[CXNOOOO
Jfrozen	OQMPSORN
Jfruit	JPROVOPO
Jfryer	NUOPOQPP
Jfu	NNUPNOQP
Jfun	NQKPWPPP
Jfunnel	PLOPTPPP
Jgado	VNQPMPOP
Jgai	PWMPMPPP
Jgarden	ORMPRRNP
Jgardenia	PUOPMPPP
Jgarlic	NVNPORLQ
Jgave	MRPPNSOP
Jgelato	NPTPNPRO
Jgenki	POKPVPPP
Jget	WJPOPPPP
Jghost	PLVPNPPP
Jgiant	PPWPJPPP
Jgilgeori	PLTPPPPP
Jginger	WMLOPRNR
Jgive	XJNPPPPP
Jglass	RJ\\PIONR
Jgloriously	KVPPPPPP
Jglutinous	PJWPOPPP
Jgnocchi	UROPNOMP
Jgo	UQMOPPNP
Jgoat	QJSPRPRN
Jgoing	VMPPNPPP
Jgoreng	PRUPJOPO
Jgouda	QTKPQPPP
Jgousto	OOMPUPPP
Jgranola	VQLOMQQN
Jgrated	MRTPLPOR
Jgravy	NUNPOPNR
Jgray	KPPPTQPP
Jgreek	RPQPNPOP
Jgrilled	TXOPGQNP
Jground	NUVOKOOP
Jguava	PLOPUPPP
Jguksu	SVGPPPPP
Jgula	TRIPRPPP
Jgyeran	SUKPNPPP
Jgym	NPOPPQTP
Jgyoza	PVOPLPPP
Jgyro	PRUPJPPP
Jhaagen	PLOPUPPP
Jhad	SSONLPOQ
Jhainan	MSMTPPPP
Jhair	ULOPPPPP
Jhakka	PVJPPPPP
Jhalloumi	QSPPNQLR
Jhalo	MNZPKPRO
Jhamburger	NPRRSOOM
Jhand	LSSPNOQP
Jhandful	RQOPLROP
Jharvest	RKSPQPPP
Jhas	TOQPPMPP
Jhash	PVMPMPPP
Jhave	YLOMNPPP
Jhavent	UPPPPKPP
Jhazelnut	OVLPOPPP
Jhe	^LPPPGPP
Jhes	TMPPPOPP
Jheytea	OJYPSOMP
Jhim	TNOPPPPP
Jhobnob	MTNPPORP
Jhoe	NPUPONOP
Jhold	QNNUQPNP
Jhole	PNSPPPPP
Jhome	ISQPPRQP
Jhomemade	QJSPSPPP
Jhoney	OMKPYORP
Jhor	TSOPKOPP
Jhot	WONORMOO
Jhotdog	PKUPQQOP
Jhotel	LTPPPPPQ
Jhuli	PSOPNPPP
Jhungry	UJPPRPPP
Ji	CTPMNYXN
Jice	NMYPLPPP
Jicecream	NLUORPPO
Jiced	RMPOSOPO
Jie	OLUPPPPP
Jikan	PTNPNPOP
Jim	YOOOOKPP
Jimmature	ONKPXPPP
Jincluded	UJQPPPPP
Jindian	WLPPOMPP
Jindulged	UMOPPPPP
Jinnout	GPZPOPPP
Jinto	WIOPVNOP
Jis	XJSOPMOP
Jisnt	UMPPPKSP
Jit	QSQONLQQ
Jitame	OTMPPPPP
Jits	QLTOROPP
Jjacket	SXKPMPMP
Jjaffa	QORPOJVP
Jjajangmyeon	NUNPPPPP
Jjalapeno	PQJPVPPP
Jjalebi	OMSPRPPP
Jjam	QTJPQQOO
Jjamba	MPPPSPPP
Jjewel	MTPPPPPP
Jjian	RMUPMNPP
Jjianbing	JQSSOPPP
Jjiang	ROSPLPPP
Jjicama	MWOPMPPP
Jjimmyjohn	NMPPUPPP
Jjowar	PTOPLMSP
Jjuice	MMPPWMSO
Jjust	OMPPPRPR
Jk	ORMPRRPP
Jkake	PVLPNPPP
Jkakigori	PSJPTPPP
Jkala	PNJPYPPP
Jkale	UJUPNOPP
Jkaraage	PNUPLQOP
Jkari	NVOPMPPP
Jkat	TLLPTPPP
Jkatsu	TKQPQPPO
Jkatsudon	OPLPUPPP
Jkaya	QTMPOLSP
Jkcal	PPUPJNRP
Jkefir	RUKPNPPP
Jkerala	PTPPLPPP
Jkernel	MNTPQPPP
Jkfc	MOVPONRP
Jkhao	RJUPOPPP
Jkhong	PLNPWPPP
Jkidney	OPJPXOQP
Jkiev	NMVPPPPP
Jkimbap	OSMPQPPP
Jkit	OLTPOPPQ
Jkonjac	QQSPLPPP
Jkopi	KPLPYPPP
Jkorean	OSMPPOTN
Jkuah	RTOPKPPP
Jkwayteow	IPSSPMUP
Jl	XOQPMMOP
Jlabel	KPPPPQTQ
Jlager	NOSOOQNS
Jlaksa	NPTQNPPP
Jlamb	QPTOMNPR
Jlassi	QIVPQPPP
Jlast	UPKPPPQP
Jlate	LTTPMPPP
Jlatte	OORQONPQ
Jlavender	LNQPRTPP
Jlay	QMMPUPPP
Jleaf	KUNQQQOP
Jleek	QOPPQPMS
Jleft	UROPOMOP
Jleg	UOOONPQO
Jlemon	QNKQVOQO
Jlentil	QKUNQSMO
Jleon	PLPPUPPP
Jlettuce	MQTPNOQQ
Jlight	MOLPXOQP
Jlightly	OTMPOPPP
Jlike	[IQOOOOO
Jling	NSRPMPPP
Jlist	UOLPPPPP
Jlittle	RINPTTOP
Jliver	OSTPKPOP
Jloaded	PKYPLPPP
Jloin	PSRPKPPP
Jlong	RNPPQPPP
Jlotus	OLUPPPPP
Jlowfat	OOKPXPPP
Jlowsugar	PPMRQOQP
Jluckin	NNXPMPPP
Jlunch	RPOOLUOP
Jluncheon	PNPPROQP
Jluosifen	MSKPSQPP
Jmac	TPONLPQP
Jmacaroni	TPTPIPPP
Jmacchiato	PPVPMPNP
Jmackerel	OQSPMPQP
Jmade	KOZOOPOO
Jmaggi	NXIPNRRP
Jmaking	ULPPPPPP
Jmala	TONPOPPP
Jmalai	TOPPJQRP
Jmalt	PVMPMPPP
Jmamak	NPNSRPPP
Jmarg	OTJQRPPP
Jmargherita	OMRQTOOO
Jmarksandspencer	LLOPXPPP
Jmasala	RKSPNSQN
Jmash	NOSPQPPP
Jmashed	NRSPLPPP
Jmatcha	QPMQQNSP
Jmayonnaise	QSKSMRPP
Jmcmuffin	RTLNOPPP
Jme	SNMOPSPP
Jmeal	NMWQJSOP
Jmeatball	NVQPLPOP
Jmedjool	TQRPLNPP
Jmee	SRQQGQQP
Jmeiji	KPPP[LNP
Jmelt	LQRPPPQO
Jmendocinofarm	PLPPUPPP
Jmeringue	ONVPNOQP
Jmethi	KVPPMPQP
Jmezze	PJWPPPPP
Jmicrowave	PRLPSPPP
Jmilk	OUSPMOOO
Jmilkshake	THWOMPQO
Jmilo	TLTPQQJP
Jmin	ISNPPSRP
Jminced	SRTPGPPP
Jminestrone	POTPPPNP
Jmini	RPTPHRPP
Jmint	SPSPLPOO
Jminute	LROPQQPP
Jmisir	PSSPJPPP
Jmix	OOUOMPPP
Jmixed	QQZPHNOP
Jmixue	RMOPVNNP
Jmocha	MPKRVQOP
Jmom	KORPUPPP
Jmoma	PPPPUMNP
Jmoong	QPMPRQOP
Jmore	OUKPOSQP
Jmorning	KRSONWLP
Jmoroccan	ONNPVPPP
Jmrbean	PPUPLPPP
Jmuffin	OQQOQRNO
Jmug	ONWPMPPP
Jmui	OMUPNPPP
Jmuller	PISPTPPP
Jmum	UPMPPOPO
Jmushroom	PULPNOPR
Jmussel	ONVPLORP
Jmustard	TTJOTMOO
Jmutton	MSOPQPPP
Jmy	YQNNONON
Jnabeyaki	SMQPOPPP
Jnaked	OPVPLPPP
Jnasi	RQVPHPOP
Jnature	OPMPUPPP
Jnectarine	UPMPNPPP
Jnew	UNNPPPQO
Jnext	VOLPPPPP
Jnibbled	XJPPOPPP
Jnicoise	NLSSOPPP
Jnight	QVMPLPQP
Jnimbu	QLUPNPPP
Jno	RLKSRRSM
Jnondairy	MNNPVPPP
Jnot	XOOORMMP
Jnothing	UOMPPPPP
Jnow	SPPPPPNP
Jnut	ORIPVPQO
Jo	QQRQJPPP
Joat	POROOQPP
Joatcake	NWMPNPPP
Joct	LTPPPPPP
Jok	IPPPPPWP
Jolipop	PPLPTPPP
Jolive	ROROMORP
Jomurice	RPLPSPPP
Jone	OPJPVPQO
Jonigiri	LUPPOQOP
Jonly	JSNQPTRO
Joolong	PPTONPOP
Jorange	TSNPMKQP
Jordered	VOQPMNNR
Joriginal	MPMPVPPP
Jout	PIUOORRO
Jover	SNOORPPP
Jovernight	SPQPLORO
Jpack	LRUPLPRP
Jpaik	PMLPVPPP
Jpalak	PUMPNPPP
Jpancake	NTPPLQPR
Jpanera	NLTPRPPP
Jpanzanella	JQTPRPPP
Jparfait	NOUPOPPP
Jparmesan	SQFQUORP
Jpassionfruit	SKKPWPQO
Jpasta	PPQONORP
Jpaste	NWNPLNUN
Jpastrami	KNSPSQPP
Jpav	SNRPNPPP
Jpeanut	NIOOZQNQ
Jpear	QNPPTQNP
Jpearl	MOTQNMUN
Jpeking	PPPPOKUP
Jpepero	TLOPPORP
Jperiod	UPPPPKPP
Jpersonal	OPWPJPPP
Jpick	PPWPJQPP
Jpicked	EPNRQZPP
Jpickled	SSMPLROP
Jpicnic	URNPOPMO
Jpie	OTLOUPMO
Jpilau	PPPPPTKQ
Jpiled	TNSPLOPP
Jpineapple	TNQPMPRO
Jpiped	KPSPTPOP
Jpisang	QPSPLROP
Jpizza	LMQQURNO
Jplain	ZTKPIPOO
Jplate	LMVPORNQ
Jplatter	POVPKPPP
Jpm	ONQPOOSQ
Jpoached	PTNPKTPP
Jpoachy	LROPOTPP
Jpodi	PSPPKNTP
Jpoha	STGPRPPP
Jpomegranate	LRNPTNRP
Jpongal	MRLPROTP
Jpop	NSNPORPO
Jpopped	MMOPVSNP
Jpoppi	PNLPVPPP
Jpork	QNUOQMOP
Jpot	SRROMMOP
Jpotato	NUOOPQMR
Jpoured	LQRPORPP
Jpowder	RQMPROPP
Jpower	PONPWMOP
Jpremier	POSPPPOP
Jpressed	JQTPTONP
Jpret	NKMPZPPP
Jpretzel	OSLPTPOP
Jprobably	NPPPPOTP
Jprotein	WSQOESMO
Jpudding	MTMPSPOP
Jpuff	RWKPMPPP
Jpulled	KPRRPQPP
Jpumpkin	VRKOOMQQ
Jput	PQMPQUPM
Jputu	PWIPPPPP
Jquaker	ONNPUOPP
Jquartersugar	ORPRLPSO
Jquest	QPVPJQOP
Jquich	SPNPLPTP
Jquick	LOQPOOQU
Jquince	OTOPNPPP
Jquinoa	RNORPPOP
Jragi	STNPLLTP
Jraised	WIPPPPPP
Jraisin	MWQPMPOP
Jramyeon	SVJPPOOP
Jrava	QTNPNNRP
Jravioli	LRMOVPPP
Jraw	MNFObPOO
Jreading	UMOPPPPP
Jred	UKTOSLOO
Jreese	QNOPTQMP
Jregular	RTMOOPPP
Jrelished	WIPPPPPP
Jremedy	PMVPNPPP
Jrendang	SRKPRPPP
Jrestaurant	QUMPNNPR
Jrice	QSOOQMMR
Jricotta	OYMPJROP
Jripe	KQRPOQRP
Jrissole	OUQPLPPP
Jroasted	PVOPMQOO
Jroe	QNUPMPMS
Jrolled	PKTPQPPP
Jromaine	SKTPOPPP
Jrose	TJTPLOSP
Jroti	PUOPJOQR
Jrotissery	MWOPNPPP
Jrou	PZLPMMPP
Jruffle	PLPPUPPP
Jrun	TNSPMNPP
Jryvita	MTMPSPPP
Jsaba	IQPPVPPP
Jsabudana	MWKPPNSP
Jsago	MPXPLPPP
Jsahur	NUNPNPPP
Jsaid	UMPOPPPP
Jsalad	OKUPROQO
Jsalt	OKKPXRRP
Jsalted	SMLNVPQO
Jsaltine	RQKPRPPP
Jsambal	NVMRLOQQ
Jsambar	PSOPMQPP
Jsamgak	MSUPKPPP
Jsan	OLSPRPPP
Jsandwich	NIZOSPNN
Jsauce	KQPQUQMQ
Jsavoured	WHPPPQPP
Jscallion	QQMPQORO
Jscallop	NRLPTPPP
Jschezwan	ROSPNPLS
Jschnitzel	ULPPOQOP
Jscoop	OSJPVPOO
Jscooped	PVJPPPPP
Jscotch	RVKPNOPP
Jscrambled	SSMOLSNO
Jsea	QLOPWPMP
Jseason	NOSPOQPP
Jseaweed	OTLPQQPO
Jsecond	PVMOOPPP
Jseed	LMQPVQPP
Jseekh	SUNPLPNP
Jseitan	PVKPOPPP
Jself	NOOPTMSP
Jsemiskimmed	PSKPRPPP
Jserving	LKGOfOOP
Jsesame	TRKPSNNP
Jset	NMSROSOP
Jsev	POVPKQOP
Jseveneleven	QKPPSPQP
Jsha	PPLPUPPP
Jshabu	PMVPMPPP
Jshake	OEVPVPQP
Jshare	NQPPPLWO
Jsharp	MOVPNPPP
Jshawarma	QLUPOPPP
Jshe	YJOPPOPP
Jshengjian	PVLPNPPP
Jshepherd	QSQPLMTP
Jshin	PTJPQQPP
Jshirasu	MVMPPPPP
Jshirataki	PULPPPPP
Jshirley	RMUPMPPP
Jshogayaki	PNRPPQOP
Jshop	RSLPRPMP
Jshredded	TPRPMKSN
Jshrimp	OSQOOOQN
Jside	SRMPMROP
Jsince	UNPPMPPP
Jsindhi	OTPPLQPP
Jsipped	VJPPPQPP
Jsister	WMPPPNOP
Jsixinch	OKUPQPPP
Jskinless	MOOPTPPP
Jskipped	TKPPSPOP
Jslender	UKPPPPPP
Jsmall	LWPPOPOO
Jsmoked	OSMPPROO
Jsmoothy	PB\`PNQOP
Jsnack	IXLOOVOP
Jsnacked	NUOPOPPP
Jsnap	SPJPRSNP
Jsoaked	TKQOQROP
Jsoba	OYJONROP
Jsoboro	VOOPLPPP
Jsoft	OONPTPPP
Jsold	UKPPPPPP
Jsoldier	PJXPOPPP
Jsome	SOPQNMPR
Jsoup	SRQPMPLQ
Jsourdough	QQMPQOQP
Jsous	PPLPTPPP
Jsoy	SNTPKPNR
Jsparkling	SLMPUPPP
Jspiced	POUPMPPP
Jsponge	RQSPMPNP
Jspring	VONPPLQP
Jsprite	KPTPPPRP
Jsprout	ORRPMQPP
Jsqueezed	HPVPPSPP
Jsquid	QNQPMRSM
Jst	ROPPPLTO
Jstarch	ONMPUPPP
Jstation	SPPPPLQP
Jsteak	NQTOPPMQ
Jsteamed	SWMOKOPO
Jsteeped	KPUPPPPP
Jstew	LZLPOPNR
Jsticky	LQNPUPOQ
Jstirfry	PKUPPTMP
Jstirred	LRUPNPPP
Jstock	OMOPVPPP
Jstore	NOMPQNWP
Jstrawberry	QMNOWNOO
Jstrength	OLQPUPPP
Jstring	SSLPOQOO
Jsub	OMWPMPQP
Jsubway	MMTPUOMP
Jsuch	WKOPPPPP
Jsugar	LLNRXPQP
Jsugarfree	KPORTPQO
Jsultana	OVNPONPP
Jsumo	PSKPTNOP
Jsun	PPLORSOO
Jsunflower	PTRPKPPP
Jsunny	LPNPVPPP
Jsuntory	PNKPVPPP
Jsup	PVNPLPPP
Jsuper	PMXPMPOP
Jsupreme	PKPPUPPP
Jsurrendered	JPPPPVPP
Jsushi	UPNOONQO
Jsweet	PMJOYNSP
Jsyrup	PROQNQKT
Jtaco	QKUOSMQO
Jtagine	PSNPOPNR
Jtahini	OQNPSQOP
Jtaiwan	IPPPWPPP
Jtake	UPPPPLPP
Jtaking	VOPPPKPP
Jtall	LLTQTPPP
Jtam	NOMPVPPP
Jtamjai	PMUPNPPP
Jtandoori	ONNPUMSP
Jtapa	POKPVPPP
Jtaro	OOLPVPPP
Jtartar	PSNPLSPP
Jtea	MMTRORPP
Jtelur	RUNPLPPP
Jten	UPRPLMOP
Jtender	OPKPURPP
Jteochew	OXIPPPPP
Jtequila	ONLPXPPP
Jtexa	RSPPKPPP
Jthali	OHXPQPPP
Jthan	VLPPPOPP
Jthanksgiving	QLUPPNPP
Jthat	VJUONPOO
Jthere	G[RNPNPP
Jthick	OMTPPPPP
Jthin	QWKNPPPP
Jthing	XNNPPLPP
Jtiger	QPMPRPPP
Jtikka	TOPPMQOP
Jtilapia	PQMPSSMP
Jtim	PPSPKQSP
Jtin	NSNPRPPP
Jtiny	PMSPMPSP
Jtiramisu	UMPPOMSP
Jtkg	PIWPPPPP
Jto	[INPOOQO
Jtoad	PWKPMOQP
Jtoast	OTTOLNOP
Jtoasted	QPKPSQPP
Jtoasty	TKVPOMOP
Jtomato	SMOPSPNP
Jtonic	RJTPQOOP
Jtonkatsu	PKXPMPPP
Jtook	LMQXNPPP
Jtop	LTPPQPQO
Jtororo	MMVPPPPP
Jtortilla	MSLQTOQO
Jtown	PPPPTMPP
Jtrail	QOWPIPPP
Jtrain	WJOPPPPP
Jtru	PMOPTPPP
Jtruffle	OORPNNUN
Jtsukemen	SROPPMPP
Jtteokbokki	TTLPMPPP
Jtuna	SNQOPOQO
Jturkey	MQQOROQO
Jturnip	MTQPMPPP
Jtype	MPPPRSPP
Judon	NQTPOPNP
Jum	NSUPKPPP
Juncle	NPNPTPPP
Juni	POOPTOPP
Junsalted	PPTPMPPP
Junwrapped	UKPPPPPP
Jup	RPPONPQO
Jus	WLPPONPP
Jv	LOOPWPPP
Jvalley	PMNPUPPP
Jvan	PKMPWOPP
Jverde	RSMPPPOP
Jvermicelli	OMUPOPNR
Jvery	WNOOPMOP
Jvictoria	VNOPNOQP
Jwait	KPOPPRTP
Jwaitrose	MPPPVNPP
Jwalked	VPPNPPPL
Jwarm	NULPOPRP
Jwas	XLSNKRPO
Jwatching	UPPPPMOP
Jwatermelon	TKQPQPQP
Jwe	L[NOPLPP
Jweetabix	WQMPNOOP
Jwent	QNQPPQPP
Jwheat	OPLPWNPP
Jwheel	OJ[PLPPP
Jwhile	WNMNOVMO
Jwhiskey	PNUPMPPP
Jwhite	OOOPVOOO
Jwho	VPPPPMMP
Jwhole	QPIPUOPR
Jwinter	PLUPOPPP
Jwithout	GNL[VPPP
Jwonton	RKXPKPQN
Jwork	OSPOMORP
Jwrap	QMSRPNPP
Jwrapped	OLTPRPPP
Jxian	KRNPUPPP
Jxiang	NPUPOPPP
Jyakitori	PQUPJNSP
Jyam	TSIPONRP
Jyogurt	QQOQNTIQ
Jyorkshire	QNMPSROP
Jyou	NOQPURLP
Jzaatar	PVJPPPPP
Jzaru	WNOPPMPP
Jzero	QPMPUNOP
Jzinger	MPMPUSNP
Jzucchini	NQPPOPPR
J\u4e24\u9938\u996d	OMVPOPPP
J\u5143\u6c14\u68ee\u6797	PPLPUPPP
J\u70e7\u8089	LNOPWPPP
J\u70e7\u9e2d\u996d	KPPTPPRP
J\u756a\u8304\u7092\u86cb	PQNPQSMP
J\u8c46\u6d46	KUPPPPPP
J\u9505	NVNOOPPP
K#0/01	PMVPMPPP
K#01	RTQOLRNO
K#02	RXMOMPNO
K#03	VSKOMPPO
K#04	XLQOLPPP
K#05	WLSOISOP
K#exactg	HYPMWLQM
K#exactml	JQUPPQOO
K#exactoz	IRPPSTQP
K#unitbite	SVPPKPMP
K#unitbottle	PVJPQOQP
K#unitbowl	QVNPMOPP
K#unitbox	MOTPOPPP
K#unitcan	LOWPNPPP
K#unitcarton	LSOPQQPP
K#unitcup	MUUOJOQO
K#unitglass	TRMPQLRO
K#unitpack	LURPQONP
K#unitpiece	LWQPMPOQ
K#unitpump	PLWPMPPP
K#unitscoop	SLVPNQMP
K#unitserving	NTOPOQOP
K#unitstick	RMUPLPPP
K#unittablespoon	HVMOPWOP
K#unitteaspoon	MYLONQQO
K#w0half	MXOOOQMQ
K#w1	WKTOOMOO
K#w2	JROOPURO
K#w2a	QUKPMQPP
K#w3	TPOPPMQP
K#x2	MUOPPOPP
K2%	MPQPSSMP
K^	VUPLQNNL
Ka	VOPNOTMM
Kabout	SVPOLNOO
Kaccount	XNKPPPPP
Kactually	YKPPPMOP
Kadded	KPJO\\POP
Kadmin	VLPPPOPP
Kaffair	VPPPPJPP
Kafter	RUNOKROO
Kagain	XNMPOMPP
Kaged	HVPPPRPP
Kago	ZKPPMPOP
Kajitama	NUMPPPPP
Kalien	MPPPSPPP
Kall	]HOPOOPO
Kalmond	ISOOVRNP
Kaloo	PLTPPQPP
Kalready	UOPPPMPP
Kalso	TKPPPQPP
Kam	PQSPLOQP
Kamericano	QSOPMPQP
Kanchovy	MNTPQPPP
Kany	UPPPLPPP
Kapparently	SNPPPPPP
Kapple	SOOOQOQO
Kare	YLPPPMOP
Karound	PNRPPQPP
Kas	XHPPORPP
Kasparagus	PWNPNOOP
Kat	TOQNLULP
Kate	YMPORLNQ
Kaunitbit	JRRPOSQP
Kaunitcup	MOVONQOO
Kaunitglass	PRLPOTOP
Kaunithandful	NWJONRRO
Kaunitslice	QQRPNMRP
Kaunitspoon	LXLPOQPP
Kavocado	KPVPNROO
Kb	UKPPPPPP
Kbaby	RPSPNPOP
Kbacon	TMQORPMO
Kbad	TMPPPPPP
Kbagel	IONPXRPP
Kbaguette	LMLP[ORO
Kbaked	ULRPOPOO
Kbaklava	WKOPPPPP
Kball	MPMPQXMP
Kbalsamic	NSOPPRMP
Kbamboo	NMUPQPPP
Kbanana	OQSONNSN
Kbar	OMMPXULO
Kbarley	OORPQPPP
Kbase	URPPOJPP
Kbc	MRSPLQPP
Kbe	VKPPPPPP
Kbean	OUTOLONO
Kbeef	MQVONOPO
Kbeen	UPOPLPPP
Kbeer	QNPOOUOP
Kbeet	MUQRLPPP
Kbefore	QUNPORMP
Kbetween	KQWPMPPP
Kbhaat	PNRPPMSP
Kbhaji	OSPPLTMP
Kbiscoff	PUMPOPPP
Kbiscuit	SQOPRMOP
Kblanket	MNPPOVOP
Kblend	KPPPUPPP
Kblueberry	UROPKPOP
Kboba	SMRPQMPP
Kbok	OPLPTOQP
Kboth	VMQPOQMP
Kbowl	MLQOSTPO
Kbox	PLOPSMQS
Kbraised	RLTPNOQP
Kbranch	UOPPPMPP
Kbread	NPSOOTNO
Kbreadstick	OUMPMRQP
Kbreakfast	STNOOJOS
Kbrew	OMOPUPPP
Kbrioch	RKPPSNRP
Kbroke	UMOPPOPP
Kbroth	ONZPKOPP
Kbrown	NPSPOQOP
Kbrulee	LONPVQPP
Kbubble	QUPPKPPP
Kbun	OMTOTNOO
Kburrito	QPMPXMOO
Kbutter	PUMONQSO
Kbuttered	VIQPPPPP
Kby	XKMPMRPP
Kc	LUOPROPP
Kcabbage	MTSPMOQO
Kcaesar	SPTPMLPP
Kcafe	PXLPMPOP
Kcake	IUSOQSMO
Kcame	SKOSPOPP
Kcandle	WIPPPPPP
Kcap	NMOPPVOP
Kcappuccino	SMNPPTOP
Kcaramel	MPOPUQNP
Kcarb	SMPPPQNP
Kcard	SLMPSQPP
Kcarrot	MOUOPRNP
Kcashew	VLNPQTMO
Kcauliflower	LSRPNQPP
Kcentre	PJYPPNPP
Kchana	NQRPPULP
Kcheddar	MNSOOSQP
Kcheese	NQRPRPNO
Kcheeseburger	IRPPQTPP
Kcheesecake	MSRPMORP
Kcherry	RRLOOPQO
Kchicken	LPTORRMO
Kchilly	OSSPLPPP
Kchip	JWNOQUMO
Kchocolate	PRMOTTLN
Kchole	SJSPPRNP
Kchop	LSQPPQPP
Kchow	OKPPSTOP
Kchoy	PWLPPNQP
Kchutney	LSTPKPRP
Kciabatta	RKQPSPPP
Kcilantro	POVPLNRP
Kcity	TPPPOLQP
Kclass	VQMPNNPP
Kclock	TLPPPPPP
Kcoated	OJOPYPPP
Kcoating	PNKPXPPP
Kcocoa	NMTPQQPP
Kcoffee	PRNPQSNP
Kcoke	SSMPMORP
Kcolada	VMPPPMPP
Kcold	NTQPPLRP
Kcoleslaw	NSUPIORP
Kcollard	LSTPMPPP
Kcombo	LWPPMPPP
Kcon	QTMPOPOP
Kcongee	VKOPPPPP
Kconsult	TLPPPPPP
Kcooked	PTIOTPOO
Kcooky	JTOPTPPO
Kcorn	JNWPORPP
Kcornflake	WKQPPNPP
Kcow	NPPPPSOP
Kcrab	KTUPMPQP
Kcracker	JTPOMUOQ
Kcrayfish	KWPPPOPP
Kcream	MVPOMQQO
Kcreamer	QPMPTMRP
Kcreamy	LSNPSQOP
Kcreme	KURPLTOP
Kcrisp	MROPQRQO
Kcroissant	MNPPRTOP
Kcrowned	KUPPPQPP
Kcrunch	KTTPLPPP
Kcrust	SKLOZNPP
Kcube	SPKPQQPP
Kcucumber	LQSORPPO
Kcup	IPOPTTQP
Kcurd	WONPMOQP
Kcurry	QNQPRNOP
Kcustard	JPQPSQQP
Kcycle	UKPPPPPP
Kd	VPPPNOOO
Kdad	VKOPQPPP
Kdahi	PQRPLPQP
Kdal	NQPPSOOP
Kday	\\LNPOLOP
Kde	QSJPTNPP
Kdeli	MSOPRPPP
Kdidnt	VRMPNNPP
Kdigestive	MVPPMQPP
Kdinner	LQLN\\MOP
Kdip	LZJPOORP
Kdipped	LMWPOQPP
Kdipping	MTNPPOQP
Kdog	VNOPONPP
Kdone	YLPPLPOP
Kdoor	WKOPPPPP
Kdosirak	LTPPQPPP
Kdoubanjiang	PJVPPPPP
Kdouble	MQUPNPPP
Kdoughnut	MMOPTRPP
Kdrained	NKZPLORP
Kdrank	JWMPRPPP
Kdressing	MRNPTOPP
Kdried	JTSPLPSP
Kdrink	HUONVQOP
Kdry	NROOSQNO
Kdumpling	LTPPQPOP
Keach	VNMOQQNO
Kear	RSQPLPPO
Kearl	KSPPTOPP
Keasy	PUNPMPPP
Keaten	OPSRJPRP
Keating	YLPPPJRP
Kedam	PLTPPPPP
Kegg	MPSPOTPN
Kenergy	^RKOKLPO
Kess	KPPPUPPP
Kextra	NVOPMQPP
Keye	YJNPPOPP
Kf	WOPPPLOP
Kface	ZGPPPPPP
Kfar	UPPPPLPP
Kfast	WLPPPNPP
Kfat	HPKO_OOP
Kfig	TLOPQQPP
Kfigure	QKWORNPO
Kfilled	GSRPSRPP
Kfillet	LPOPQTPP
Kfilling	ML[PMPPP
Kfinger	KOPPPXOP
Kfinish	LONPWPPP
Kfinished	TONPQOOP
Kfirst	MVNPOQPP
Kfish	QKRQPSMO
Kfishball	PMVPMPPP
Kflake	MSPPPPPP
Kflat	TLNPTNPP
Kflavored	LL[POPOP
Kfluffy	VPOPPLPP
Kfog	UKPPPPPP
Kfood	SROPKPRO
Kfor	ZKLNVKOP
Kfree	VLNPPPPP
Kfried	LPTOQROO
Kfrijole	KQTPPPPP
Kfritter	TONPOQOP
Kfrosted	KTPPPRPP
Kfruit	JUQPPSNP
Kfry	ISPORVLP
Kgai	MVMPPPPP
Kgalbi	VKPPPPPP
Kgarden	NYPPJQPP
Kgarlic	LXNONQPP
Kgave	SQOPPLPP
Kghee	LVNPOMTP
Kginger	KRTPOPPP
Kgirl	VLPPNSNP
Kgone	YMNPPMPP
Kgood	RMTPPOOP
Kgot	YMOORIRP
Kgrain	JSSPOQPP
Kgrapefruit	UMKPSQPP
Kgrated	NRPPPQPP
Kgreek	QYLPPMOP
Kgreen	LTOOQPQO
Kgrilled	UNSPLOOP
Kguinea	VJPPPPPP
Khad	\\QQOLINP
Khair	XIOPPPPP
Kham	OOUPQONP
Khand	MUPPOQOP
Khar	UIRPQOOP
Khashbrown	PSMPRNQP
Khaving	UOPPPLPP
Kheart	MSPPPPPP
Khelping	SPPPPJTP
Kher	VMOPPPOP
Khere	VPOOPLOP
Kherring	UPPPPKPP
Khetbahn	PPTPLPPP
Khike	VOOPNNPP
Khinge	SNPPPPPP
Khis	TOOPMQPP
Khome	QUQPLNPP
Khomemade	ILGPgONP
Khoney	MXROKPPO
Khorseradish	OWLPMQPP
Khotcake	JWPPPPPP
Khour	VPMPOMQQ
Khouse	XMPPNMPP
Khungover	VPPPPJPP
Khush	PTLPPPPP
Ki	YOOOOLPO
Kice	KRQPRPPP
Kicecream	QONPTPOO
Kiced	MTLOSNSO
Kidli	MRPPQOQP
Kim	VJPQPPPP
Kinside	MF]POSPP
Kinstant	SKNPTPPP
Kinto	JOVPRPOP
Kis	[IOPPMQO
Kit	RNVOLPPO
Kitem	ULPPQMRP
Kjalapeno	PQTPLOQP
Kjam	UTOOIMSO
Kjar	UPMPPNPP
Kjerky	WMOPPNPP
Kjuice	JRPORRRO
Kk	UOPPOKSO
Kkaapi	OUPPPLPP
Kkacang	PTSPJPPP
Kkcal	KNOPOOSV
Kkettle	TPPPPKPP
Kkewpy	PMSPPPPP
Kkid	UJSPNPPP
Kkidney	PNUPNPPP
Kkimchi	NSRPONRP
Kkind	WKSPLNQP
Kkitchen	SQPPPOMP
Kkiwi	PVPPJPPP
Kknife	UMPPPNPP
Kkopitiam	PPVPMOOP
Kkoya	POLPUPPP
Kl	TNLPRPPP
Klady	SUMPMNPP
Klane	VKOPPPPP
Klarge	MORPQPPP
Klatte	OPLPVRPN
Klaw	TMPPOPPP
Klayered	NLXPMPPP
Kleaf	VNJPRQOP
Klech	PRTPJPPP
Klecture	TOOPNPPP
Kleek	MNNPWPPP
Kleft	PSQPMQOP
Klemon	PRMRPNPP
Klemonade	PJRPSQPP
Klettuce	TNUOKNPP
Klight	MTHPVROP
Klightly	LTPPPPPP
Klime	RROPMQPP
Kline	VKPPPOPP
Kliving	KUPPPPPP
Klobster	LPPPTPPP
Klog	UKPPPOPP
Klol	ZKPLPNQP
Klolly	OPPPPUMO
Klong	NOSPPQPP
Klorraine	UKPPPPPP
Klotus	TMPPNQPP
Klowsugar	MKRPVPPP
Klunch	UQQOMJRP
Kluncheon	OTQPLPPP
Km	TNSPOLPP
Kmacaron	UMOPPPPP
Kmade	TLOPTMPP
Kmaki	RJRPPRPP
Kmaple	IRRPPSPP
Kmapo	QKTPPPPP
Kmarathon	WLPPPMPP
Kmargarine	LQLPVPPP
Kmarinara	MRQPNOSP
Kmarket	MSQPPPPP
Kmary	NOVONROP
Kmasala	LROPTPPP
Kmashed	TPQPQKPP
Kmask	ZJMPPPPP
Kmatcha	OSMPTMPP
Kmayonnaise	NMYPOMQO
Kme	^FPOPNPP
Kmeal	QVPPRKNN
Kmean	ULRPPPMP
Kmeant	ULPPPPPP
Kmeat	LKOP\\QNP
Kmedium	IOOPXRPP
Kmedjool	RNPPPPPP
Kmei	TJOPTPPP
Kmelon	SSLPQMPP
Kmelt	WMOPPLPP
Kmi	WJPPQNPP
Kmilk	GRTNVNSN
Kmin	[MKOOOOP
Kmince	RMVOLROP
Kmini	FTNPTVNP
Kmint	IVROMQRP
Kmix	MOOPUTMN
Kmixed	QISPRPRP
Kmode	XJOPOPPP
Kmore	TTMPNOMP
Kmorning	PRQPPMPP
Kmozzarella	SJXPKOQP
Kmuesli	VNPPMPPP
Kmum	TOPPQJQP
Kmuscat	JRPPPTPP
Kmy	XROOLLPP
Knaan	PVNPKVLP
Knail	ZFPPPPPP
Knapa	OLWPNPPP
Knasi	OSKPTPPP
Knever	VNPPPPLP
Knew	VLOPPPPP
Knight	[LQPNLOR
Kno	RNUPQIQP
Knondairy	NOLPXOPP
Knonfat	HWMPUPOP
Knot	MPRPQNRP
Knugget	UNOPPRMP
Knutella	PSPPPLRP
Ko	PUMPOJWP
Koat	MMSPSPPP
Koff	RKOPPTPP
Koil	UPOPLNRO
Koj	LXNPNPPP
Kokay	TPPPPLPP
Kold	UNQPMPOP
Kolive	QRVOHRNP
Komelette	Q[MPPGPP
Konce	JTPSPPPP
Konigiri	JUOPOSPP
Konion	NJYONTPO
Konly	XOQONJRO
Konsen	PQLPTPPP
Koolong	MROPQTMP
Korange	SUOPLOOO
Koreo	PMNPRRPP
Kout	SPOOMROP
Koven	XPOPNLPP
Kover	PMYOIRPO
Koyster	KWMPQQOP
Kp	OPPPPMPV
Kpad	XJPPPPPP
Kpain	TOPPPMPP
Kpan	SPNPORNP
Kpancetta	TLPPQPPP
Kpanini	MKNPWPPR
Kpapadum	PUHPSQOP
Kpaprika	ULPPOPPP
Kparatha	WMOPMQOP
Kparmesan	RUKPOOQP
Kpasta	OPLPTORP
Kpaste	PRUPJOPP
Kpastry	JPWPOPPP
Kpatty	MSOPQPOP
Kpav	NKWPOQPP
Kpayday	TPSONMPP
Kpeach	LRRPNQQP
Kpecan	MTNPORQP
Kpepper	QLWOKRPO
Kpepperoni	KVPPNROP
Kpepsi	PSNPOSMP
Kperilla	MMTPQPPP
Kpesto	MUQPOPPP
Kphoto	VMPPPNPP
Kpickle	TSNONNQP
Kpickled	LWROMPPP
Kpie	VISPRNNP
Kpiece	JNRPQUPP
Kpig	LPUPOPPP
Kpinto	OMWPNPPP
Kpiper	OPPPPTMP
Kpizza	LTPPSNOP
Kplain	QJTPNUPP
Kplan	XLOPPMPP
Kplantain	NVMPPPPP
Kplate	KTPPMOTP
Kplatter	KTPPRQOP
Kplenty	TPOPNPPP
Kplum	ORPPOPNR
Kpm	TPQPMLSO
Kpod	RLRPNRPP
Kpoha	TLPPPPPP
Kpoint	WPPPMMPP
Kpok	ONVPNPPP
Kpop	KRRPQQPP
Kporch	TLPPPPPP
Kporiyal	PVPPIPPP
Kpork	MMWORPOO
Kportion	LPPPPOUP
Kpot	TIRPPPQP
Kpotato	MRPPQSMP
Kpounder	OTPPPMPP
Kpretzel	RSMPSMOO
Kprince	POUPLPPP
Kproblem	XIPPPPPP
Kprosciutto	KTQPOQPP
Kprovolone	LLUPRRPP
Kpub	PQNPPRPP
Kpuerto	MMKP]PPP
Kpuff	MPUPMROP
Kpumpkin	RMQOQQPP
Kpuree	QMRPPMSP
Kquartersugar	OMOPUQPP
Kquesadilla	LPMPSTPP
Kradish	QSSPJQOP
Krain	WNNPOOOP
Kramen	OOPPRQPP
Kramyeon	UORPOMNP
Kran	VJPPPPPP
Kranch	NXNPLPPP
Kraspberry	PWLPMSNP
Kred	NRROMULO
Krelish	MWNPNNRP
Krepeat	XHPPPPPP
Kreport	SMPPPPPP
Krestaurant	LSRPQOPP
Krevision	UMPPOPPP
Krican	PMOPVPPP
Krice	OPUOQSKN
Kride	TPPPPLPP
Kright	VPNPLPPP
Kripe	OLOPPVPP
Kroasted	LTPPOROP
Kroasty	PQLPSPQP
Kroll	JLOOVVQO
Krolled	NKXPOQPP
Krooibo	PPOPQTLP
Kroti	QLOPSYHP
Krun	TMRQNNPP
Krye	NUQOKRPP
Ksabrina	UNMPPPPP
Ksabzi	OPTPMPPP
Ksagu	PPPPPKUP
Ksaid	WLOOOPPP
Ksake	NRMPQUMP
Ksalad	PTJOSQPN
Ksalsa	PRRPOOPP
Ksalt	QQQPUIPP
Ksam	VMPPPMPP
Ksambar	OSSPKPPP
Ksamosa	VJPPPROP
Ksandwich	MNLO[POO
Ksat	VQNPLPPP
Ksatsuma	NSNPUPMP
Ksauerkraut	KNRPPUPP
Ksausage	RLROPSNO
Ksay	YFPPQPPP
Ksayur	PMTPOPPP
Kscallion	LSUONQOP
Kscone	TNPPORON
Kscoop	PMQPQQQO
Kscrambled	TJMPVPPP
Ksea	LRRPNSPP
Kseafood	RMOPULQP
Kseason	PLPPTPPP
Kseasoning	JTPPRPPP
Kseat	VPPPMNPP
Kseed	MVOPNMSP
Ksent	UOPPOMPP
Ksesame	TOQPMOQP
Ksession	WMPPPMPP
Kset	TOMPRMPP
Kshake	LOMPWSNO
Kshaped	WPPPPJPP
Kshift	VKPPPOPP
Kshortbread	JUPPPROP
Kshot	ITNPPSQP
Kshredded	SKTPOOQP
Kshrimp	KSSPLSPO
Kside	NUJPQSPP
Ksilk	KUPPPPPP
Ksimmered	NOVPMQPP
Ksized	HPPPPVRP
Kskin	MQLPUQPP
Kskinless	MTMPUMPP
Kskipped	PSQPLMSP
Ksky	WLPPNOPP
Kskyr	TKNPSMSP
Kslaw	MURPOPNP
Ksleep	VOQPOKPP
Kslice	FPPOTTSO
Ksliced	NPUPMORP
Ksmall	JUSPQMQP
Ksmoothy	IRNPWQPP
Ksoaked	NMVPOPPP
Ksoda	KUTPOOOP
Ksorry	UQPPPLON
Ksoup	SYMOPJPO
Ksour	NQSPMPRP
Ksourdough	LPTPQQOP
Kspaghetti	MQQPRNRP
Kspear	QQMPOSPP
Kspicy	HTSPROQP
Kspin	XOPPPNOL
Kspinach	ORSPJPSP
Kspread	NWMPPPOP
Ksquat	TPPPPMPP
Ksriracha	PTNPOPPP
Kst	XKOPPOOP
Kstar	UPOPONPP
Ksteamed	PSRPNNOP
Kstew	QMQPRPPP
Kstill	TNRPNOPP
Kstraight	MQTPMPPP
Kstring	MRQPPPPP
Kstuck	SKPPPSPP
Kstuffed	MQOPPSPP
Kstuffing	LSQPOOQP
Kstyle	SLOPRPPP
Ksub	NTOPVJOP
Ksugar	OUQOKOQP
Ksugarfree	LLMPXQRP
Ksultana	SMOPPULP
Ksunflower	MOPPRQQP
Ksupper	TQPPOLPP
Ksweet	PSQPIPTP
Ksweetened	NMNPWPPP
Kswiss	TJXPMMPP
Ksyrup	OPTPNPOP
Ktabbouleh	SMQPPNPP
Ktaco	KMOPWUNP
Ktahini	LQUPOPPP
Ktakoyaki	TNPPPNPP
Ktam	NOPPPTPP
Ktamago	LNUPOSPP
Ktamagoyaki	SJRPQPPP
Ktartare	ONUPMPPP
Ktau	MRPTMPPP
Ktea	OWHOSPPP
Kteam	TLPPPPPP
Kteh	MTMPRPPP
Ktemperature	JPVPPPPP
Kteng	VOMPNPPP
Kteriyaki	KUQPPPPP
Kth	YHPPPPPP
Kthai	PSLPPPPP
Kthali	OUNPNPPP
Kthat	XQQPOGRO
Kthecha	PPPPPLTP
Kthey	VNPPPLPP
Kthi	YNPPOKOP
Kthick	NOQPTPOP
Kthin	JRQPSROP
Kthing	TNSPNMPP
Kthousand	PKVPPPPP
Kthreeinone	KWOPPOPP
Kthrough	UMRPNOPP
Ktill	WNOPONPP
Ktiny	LQPPPTPP
Kto	YQOOKNPO
Ktoast	UQKPROOP
Ktoasty	NLROTQPO
Ktoday	^LOOOLNO
Ktoffee	QJWPNPPP
Ktofu	VRROMKPO
Ktogether	OSTPKPPP
Ktomato	NOUOPROO
Ktomorrow	XPOMPPMP
Ktoned	MOPPQVOP
Ktongue	JRPPPSPP
Ktonic	IUOPRQPP
Ktonight	UMPPOPPP
Ktoo	LUPPNSOP
Ktop	SVLPONOO
Ktopped	KPUPPQPP
Ktopping	RNONTMRO
Ktortilla	PKPPOXNP
Ktoum	PMNPUPPP
Ktreat	WPOPMMOP
Ktrimming	OPMPTPPP
Ktsukune	NPVPLPPP
Ktuna	PTPPOOOP
Kturned	TONPOPPP
Ktutorial	TLPPPPPP
Ktype	TMIPVPOP
Kugh	TLPPPQOP
Kunder	PMUPMRPP
Kunsalted	LMQPUQPP
Kunsweetened	RQHPWPPP
Kup	SUMPNNPP
Kus	VLPPOPPP
Kusual	MTSPLPPP
Kvalley	JPPPPTRP
Kvanilla	NSRPMUMP
Kvegan	OONPTPPP
Kvegetable	OPNOXNOO
Kvegetarian	NMTPQPPP
Kvide	PLTPPPPP
Kvista	UKPPPPPP
Kwafer	UQPPLPOP
Kwait	]OMPPMKP
Kwanted	VKOPPPPP
Kwas	XJKNZMON
Kwasabi	PSLPQPPP
Kwatched	UKPPPPPP
Kwatermelon	NUMPPPPP
Kwe	[INPQNPP
Kweather	VMPPPMPP
Kweekend	YIPPNPPP
Kwell	WRPPOHPP
Kwent	SMPPPRPP
Kwere	PSQPLMSP
Kwheat	PPJPVOQP
Kwhey	QORPOQOP
Kwhich	FPJOfNNO
Kwhile	TMNPOTOP
Kwhite	LOROUQOO
Kwhole	UKVPJQPP
Kwholemeal	SHQPWOOP
Kwine	RUQPNMNO
Kwinter	QWKPNPPP
Kwithout	OMRPQNTP
Kwon	UMRPMPPP
Kwork	XLQPMPOP
Kworth	]HPPMPOP
Kwrap	VHLPYOOP
Kwrapped	MLXPOPPP
Kyam	OKVPPPPP
Kyoga	UKPPPPPP
Kyolk	QJXPPNOP
Kyork	SMPPPPPP
Kyorky	PNVPLPPP
Kyoutiao	QPKPUPPP
Kzero	LVKPTPPP
K\u5473	NOWPLPPP
K\u5b8c	VPOPKPPP
K\u8089\u677e	VPPPKPPP
K\u83dc	PPSPKSOP
K\u8c46\u6d46	KUPPPRNP
K\u997a\u5b50	OVPPPKPP
L#0/04  ground	PONPSPPP
L#01  go	VKPPPPPP
L#01  nest	VMNPOPPP
L#01  patty	TOMPPPPP
L#01  pita	PLTPPPPP
L#01  roll	UMPPNPPP
L#01  t	WKOPPPPP
L#02  biscuit	WKPPOPPP
L#02  carrot	PLTPPPPP
L#02  chicken	PSNPPPPP
L#02  frozen	PKUPPPPP
L#02  more	ULOPPPPP
L#02  nos	WMOPOPPP
L#02  orange	QKTPPPPP
L#02  patty	PMTPOPPP
L#02  pod	VJPPPPPP
L#02  rasher	ULPPOPPP
L#02  seed	YHPPPPPP
L#02  spicy	OPKPVPPP
L#02  spray	VLOPOPPP
L#02  sweet	NTNPPPPP
L#02  t	VJPPPPPP
L#02  tender	KUPPPPPP
L#02  ula	UKPPPPPP
L#02  vegetable	PMSPPPPP
L#02 in - #01	PPPPTMPP
L#02 with coconut	PRNPPPPP
L#03  nigiri	PMSPPPPP
L#04  my	LPTPQPPP
L#exactg  baked	MPTPPPPP
L#exactg  chicken	PMTPOPPP
L#exactg  crisp	NUOPOPPP
L#exactg  each	TNOPOPPP
L#exactg  extra	KRTPPPPP
L#exactg  fiber	RNPPPPPP
L#exactg  glass	PMPPPTPP
L#exactg  greek	OLVPPPPP
L#exactg  jumbo	PSTPPJPP
L#exactg  kernel	OLUPPPPP
L#exactg  mango	PSMPPPPP
L#exactg  oat	PKWPNPPP
L#exactg  pate	PULPPPPP
L#exactg  podded	NNTPPPPP
L#exactg  port	UKPPPPPP
L#exactg  protein	TMMPRPPP
L#exactg  raw	OKWPPPPP
L#exactg  roasted	PVKPPPPP
L#exactg  serving	OMPPPUPP
L#exactg  skinless	PPKUPPPP
L#exactg  sugar	XLLPQPPP
L#exactg  whole	SURPPMKP
L#exactg of baked	MSPPPPPP
L#exactg of boiled	LUOPPPPP
L#exactg of brewed	LTPPPPPP
L#exactg of buttery	UKPPPPPP
L#exactg of chewy	UKPPPPPP
L#exactg of chilled	SMPPPPPP
L#exactg of cooked	JYOPPPPP
L#exactg of crisp	VKPPPPPP
L#exactg of custard	TLPPPPPP
L#exactg of feather	SMPPPPPP
L#exactg of golden	TLPPPPPP
L#exactg of homemade	LUPPPPPP
L#exactg of nutty	TLPPPPPP
L#exactg of pepper	WJPPPPPP
L#exactg of raw	LUOPPPPP
L#exactg of sticky	UKPPPPPP
L#exactg of sunny	VJPPPPPP
L#exactg of sweet	TMPPPPPP
L#exactg of tangy	TLPPPPPP
L#exactg of warm	VJPPPPPP
L#exactjin  #02	MOPPPUPP
L#exactml  #w2	PTPPPLPP
L#exactml  diet	PXHPPPPP
L#exactml  semi	NMUPPPPP
L#exactml  soy	PMTPPPPP
L#exactml  unsweetened	PJVPPPPP
L#exactml  water	PMSPPPPP
L#exactoz  chicken	PSNPPPPP
L#exactoz  glass	PUPPPKPP
L#unitbite of a	VPPPPJPP
L#unitcup  cooked	KOWPPPPP
L#unitcup  corn	PLTPPPPP
L#unitcup  cottage	PKUPPPPP
L#unitcup  dry	LNVPPPPP
L#unitcup of chunky	ULPPPPPP
L#unitcup of oat	PNRPPPPP
L#unitpiece  spicy	NNUPPPPP
L#unitscoop  isolate	OOTPPPPP
L#unitshot  extra	KPVPPPPP
L#unitslice  buttered	OSNPPPPP
L#unitslice  ham	PLTPPPPP
L#unitslice of #02	PUPPPLPP
L#unitslice of american	PKUPPPPP
L#unitslice of cold	QOOPPPPP
L#unitslice of cucumber	PMSPPPPP
L#unittablespoon  mayonnaise	PJVPPPPP
L#unittablespoon  olive	PKUPPPPP
L#unitteaspoon  sugar	PKUPPPPP
L#w0half  egg	PLTPPPPP
L#w0half  lemonade	NMVOOPPP
L#w0half  milk	ONVOOPPP
L#w0half  noodle	VOMNPPPP
L#w0half  rice	QNJPWPPP
L#w0half  roll	UKPPPPPP
L#w0half  turkey	PMTPPPPP
L#w1  batata	PKUPPPPP
L#w1  energy	PPPPTQNN
L#w1  ripe	UOMPPPPP
L#w1size  crisp	RNPPPPPP
L#w3  #w4	UOOOPOOP
L196  double	ONNPUPPP
L^  #0/003/4	SRPPPKPP
L^  #unitfinger	OTPPPLPP
L^  #unitpot	PUPPPKPP
L^  #w0split	ONPPPUPO
L^  30%	SMPPPPPP
L^  5	TLPPPPPP
L^  amul	LTPPPPPP
L^  arugula	UKPPPPPP
L^  aunitside	TPPPPLPP
L^  b	UKPPPPPP
L^  banana	JVPPPPPP
L^  bfast	UKPPPPPP
L^  bison	MSPPPPPP
L^  blood	TLPPPPPP
L^  bp	SMPPPPPP
L^  brain	TLPPPPPP
L^  brandy	UKPPPPPP
L^  burnt	UKPPPPPP
L^  burrito	JVPPPPPP
L^  celestial	LUPPPPPP
L^  cereal	MSPPPPPP
L^  champagne	UKPPPPPP
L^  chippy	LTPPPPPP
L^  club	KUPPPPPP
L^  cocktail	UKPPPPPP
L^  combo	KVPPPPPP
L^  compose	LTPPPPPP
L^  cooky	SMPPPPPP
L^  costa	VJPPPPPP
L^  costco	UKPPPPPP
L^  crispy	JVPPPPPP
L^  ctr	MSPPPPPP
L^  cu	KUPPPPPP
L^  curry	KUPPPPPP
L^  dabba	WIPPPPPP
L^  day	SMPPPPPP
L^  dessert	SMPPPPPP
L^  dinner	UKPPPPPP
L^  elevense	UKPPPPPP
L^  extra	KUPPPPPP
L^  foam	UKPPPPPP
L^  free	TLPPPPPP
L^  frozen	LTPPPPPP
L^  fry	KVPPPPPP
L^  full	JWPPPPPP
L^  girl	TLPPPPPP
L^  got	SNPPPPPP
L^  grande	NNPPPUPP
L^  graze	LTPPPPPP
L^  gs	HXPPPPPP
L^  gujju	LTPPPPPP
L^  half	UKPPPPPP
L^  harmless	MSPPPPPP
L^  herring	MSPPPPPP
L^  hoesik	UKPPPPPP
L^  homemade	SMPPPPPP
L^  hong	JWPPPOPP
L^  innocent	KUPPPPPP
L^  inside	JVPPPPPP
L^  item	UOPPPLPP
L^  jar	OVPPPKPP
L^  konbini	LTPPPPPP
L^  layover	TLPPPPPP
L^  leftover	UKPPPPPP
L^  london	LTPPPPPP
L^  louisa	KUPPPPPP
L^  madeleine	VJPPPPPP
L^  manner	KUPPPPPP
L^  marigold	KUPPPPPP
L^  meal	TMPPPPPP
L^  medium	NNPPPTPP
L^  mint	TLPPPPPP
L^  mon	TLPPPPPP
L^  mr	UKPPPPPP
L^  mtr	LTPPPPPP
L^  new	TLPPPPPP
L^  office	UKPPPPPP
L^  old	IWPPPPPP
L^  olive	UKPPPPPP
L^  open	LTPPPPPP
L^  pack	NVPPPLPP
L^  payday	TLPPPPPP
L^  prof	TLPPPPPP
L^  raw	MUOPPOPP
L^  red	UKPPPPPP
L^  regular	PMPPPTPP
L^  rice	ROPPPPPP
L^  saffola	LTPPPPPP
L^  sage	TLPPPPPP
L^  sahur	UKPPPPPP
L^  salad	NRPPPPPP
L^  salt	NSPPPPPP
L^  saw	ULPPPPPP
L^  scroll	LTPPPPPP
L^  shady	UKPPPPPP
L^  sheet	LVPPPOPP
L^  short	VJPPPPPP
L^  small	TMPPPPPP
L^  soft	KUPPPPPP
L^  sour	WIPPPPPP
L^  steak	LTPPPPPP
L^  sticky	MSPPPPPP
L^  surf	LTPPPPPP
L^  sweet	UKPPPPPP
L^  tall	NNPPPTPP
L^  tea	UKPPPPPP
L^  tricep	TLPPPPPP
L^  tuna	NMUPPPPP
L^  twining	LTPPPPPP
L^  upper	LUPPPPPP
L^  vegetarian	KUPPPPPP
L^  venison	ORPPPPPP
L^  warm	JVPPPPPP
L^  wendy	TLPPPPPP
L^  wholefood	TLPPPPPP
L^  yupdduk	LTPPPPPP
L^  zi	SMPPPPPP
L^  \u591c	VJPPPPPP
L^  \u5988\u5988	UKPPPPPP
L^  \u5c0f\u9f99\u867e	UKPPPPPP
L^  \u663c	UKPPPPPP
L^  \u9ed1	LTPPPPPP
L^  \uc57c\uc2dd	SMPPPPPP
L^ \$ figure	TMPPPPPP
La  big	VJPPPPPP
La  cafe	LUPPPPPP
La  cereal	VJPPPPPP
La  cooky	OROPPPPP
La  crackling	TLPPPPPP
La  crisp	ULPPPPPP
La  deep	VJPPPPPP
La  double	UJQPOPPP
La  extra	VLOPPPPP
La  flour	PNRPPPPP
La  free	WIPPPPPP
La  full	UKPPPPPP
La  microwave	LTPPPPPP
La  mugful	ULPPPPPP
La  nana	LTPPPPPP
La  nip	TLPPPPPP
La  orange	NTNPPPPP
La  papad	PKUPPPPP
La  pasta	ULOPPPPP
La  pav	PMSPPPPP
La  peach	OUKPPPPP
La  pickle	VMMPPPPP
La  plain	KOWPPPPP
La  poached	PVKPPPPP
La  potato	MNTPQPPP
La  rice	XLMPPPPP
La  sausage	QKTPPPPP
La  schmear	ULPPPPPP
La  second	WLOPNPPP
La  sizzling	SMPPPPPP
La  sliced	NUMPPPPP
La  steaming	TLPPPPPP
La  sugar	OLUPPPPP
La  ting	LUOPPPPP
La  toasted	LQSPPPPP
La  waffle	MUNPPPPP
La  warm	WKOPPPPP
Labout  #04	GPPPPSVP
Labout  #w0a	VPPPPMNO
Labout  #w2	MPPPPPTP
Labout  #w4	KPPPPRTP
Lactually  #w2	KPPPPPUP
Ladded  bacon	NVMOPPPP
Ladded  fat	MPOOTPPP
Lafter  #w2	VPOPPOKP
Laioli  lemon	PSMPPPPP
Lalmond  #03	MPPPOOUP
Lalphonso  mango	PNLPVPPP
Lamti  bhaat	PUPPLPPP
Lapple  strudel	OPMPTPPP
Lapple , sliced	VPKPOPPP
Lapprox  energy	PPPPPPLT
Lapricot  #w0half	PPPPVPJP
Lapricot  jam	PMPPTPPP
Lare  #w2	TPPPPMOP
Laround  #w3	VPPPPOMP
Lasahi  dry	OPLPUPPP
Lassembled  a	VPPPPKPP
Lat  #01	UOPPPONP
Lat  #02	YPPPPLLP
Lat  #03	TPPPPOMP
Lat  #w0half	RPPPPOOO
Lat  #w2	UPPPPNNP
Lat  energy	MPPPPPYK
Late  #01	LPPPPPTP
Late  #02	IPPPPRVP
Late  #w0three	OPPPPPVL
Late  #w1	IPPPPRVP
Late  a	LPPPPRRP
Late the whole	LOPPPTQP
Lattap  chee	POMPTPPP
Launitbag of crisp	NUOPOPPP
Launitbite of tomato	VJPPPPPP
Launitcup of broccoli	PJVPPPPP
Launitcup of cold	ULPPPPPP
Launitcup of spicy	TLPPPPPP
Launitcup of unsweetened	LUPPPPPP
Launitglass of warm	LTPPPPPP
Launitknob of butter	PLTPPPPP
Launitstack of #w2	OMPPPTPP
Launitteaspoon of honey	PMSPPPPP
Lavocado  rice	PLQPSPPP
Layam with nasi	PLTPPPPP
Lbacon  #02	PPPPPJVP
Lbacon  avocado	PKPPUPPP
Lbacon  gruyere	PPKPUPPP
Lbad  apple	UMOOPPPP
Lbagel  scooped	NMYPLPPP
Lbagel with lox	PVKPOPPP
Lbajji  #02	PPPPOMTP
Lbakar  kaya	PPTPLPPP
Lbaked  by	LPPPTPPP
Lball  grass	PNMPUPPP
Lbanana  #01	OPPPOLUP
Lbanana  kinako	OUPPKPPP
Lbanana  oat	PNNPTPPP
Lbao with custard	OLUPPPPP
Lbar  #exactg	SPPPSOKO
Lbar  coffee	PNVPMPPP
Lbar  energy	PPPPPPVK
Lbar  lemon	PMUPNPPP
Lbar  peanut	PPSPMPPP
Lbarebell  oreo	PPTPLPPP
Lbarli  iced	NOMPVPPP
Lbean  #02	PPPPPTLP
Lbean  pita	PLPPTPPP
Lbean  rice	PNUPMPPP
Lbean and rice	PLPPTPPP
Lbeef  shank	PPLPUPPP
Lbeef  yolk	OPUPLPPP
Lbeef and mustard	PLOPUPPP
Lbeef or pork	PPLPTPPP
Lbeefy  figure	NNPPTPPP
Lbeer  battered	PNKPWPPP
Lbeer  figure	IPPPWPPP
Lbelly  buttered	PLVPNPPP
Lberry  energy	PPPPPPLV
Lberry  oat	PVOPKPPP
Lbhakri  #02	PPPPPMSP
Lbig  apple	ULOPPPPP
Lbig  cheese	WJPPPPPP
Lbiryani  chicken	PPVPJPPP
Lbiryani  mutton	PPVPJPPP
Lbiscuit  base	IPPPXPPP
Lbiscuit  brew	PMPPSPPP
Lblack and white	OOMPVPPP
Lblanket  burrito	UKPPPPPP
Lboiling  water	SPLOSPPP
Lbought  egg	TLPPPPPP
Lbowl  #exactg	OPPPPSKR
Lbowl  base	UPNPNPPP
Lbowl  chicken	POSPOPPP
Lbowl , beef	PPLPTPPP
Lbowl with granola	PNRPPPPP
Lbread  #unitslice	PPPPPNSP
Lbread  #w0half	OPPPPNTO
Lbread  butter	PVPPJPPP
Lbread , with melted	PMNPVPPP
Lbreakfast  energy	MPPPPOOU
Lbreast , skinless	PPVPJPPP
Lbreast , skinon	PPJPVPPP
Lbroccoli  rabe	OPNPTPPP
Lbuckwheat  noodle	PPGPYPPP
Lbuldak  #02	PPPPVNLP
Lbulgur  ezme	NTOPOPPP
Lbun , large	OPOPVPNO
Lburger  #01	PPPPPLTP
Lburger  double	NOUPNPPP
Lburger  no	XPNPJPPP
Lburger with cheese	PPUPLPPP
Lburger with the lot	POLPVPPP
Lburned  energy	WPPPPOPJ
Lbutter  energy	PPPPPPJV
Lbutter  flavored	KPPPUPPP
Lbutter  shrimp	PLNPVPPP
Lcake  #unitslice	PPPPPLTP
Lcake  custard	POUPLPPP
Lcake with sugar	PLOPTPPP
Lcarne , with rice	PKPPUPPP
Lcarrot  apple	PMNPUPPP
Lcarrot with or without	MPPPTPPP
Lcashew  stirfry	PLPPTPPP
Lchai with soy	PLTPPPPP
Lchapati  #02	OPPPPMUP
Lcheddar  tea	PTPPLPPP
Lcheese  added	TPPPLPPP
Lcheese  dip	PNOPSPPP
Lcheese  filled	JPPPVPPP
Lcheese  flavored	KPPPUPPP
Lcheese  guacamole	PPSPMPPP
Lcheese  slice	PPPPWOJP
Lcheese  strawberry	PKPPUPPP
Lcheese , hard	PPKPVPPP
Lcheese , on wheat	OPLPVPPP
Lcheese on a sub	PPTPMPPP
Lcheeseburger  animal	NPUPMPPP
Lchicken  #05	NPPPNPTP
Lchicken  #unitpiece	PPPPPLTP
Lchicken  avocado	PJQPUPPP
Lchicken  breast	OOMPVPPP
Lchicken  clear	NPOPTPPP
Lchicken  egg	PSSPKPPP
Lchicken  lemon	PPUPKPPP
Lchicken  noodle	PPVPJPPP
Lchicken  orzo	PJPPWPPP
Lchicken  rice	PSRPKPPP
Lchicken  roti	PWPPIPPP
Lchicken  skinless	OPPULPPP
Lchicken  thigh	PPMPUPPP
Lchicken  vegetable	PMQPSPPP
Lchicken  wing	PPKPUPPP
Lchicken and sweet	PUPPKPPP
Lchili  shrimp	PNMPUPPP
Lchilla  #02	PPPPPKUP
Lchocolate  almond	PMOPUPPP
Lchocolate  flake	PPOPRPPP
Lchocolate  sea	PPJPWPPP
Lchocolate , lowsugar	PPMPTPPP
Lchow , bean	PMSPPPPP
Lchowder with oyster	PTLPPPPP
Lchutney in a	TPPPPLPP
Lcinnamon  raisin	PNMPTPPP
Lcinnamon  sugar	POKPWPPP
Lclam with basil	POLPVPPP
Lclaw  black	ONVPMPPP
Lcocoa  orange	PPLPTPPP
Lcoconut  broth	PPMPSPPP
Lcoconut  curry	POMPUPPP
Lcod on aunitbed	TPPPPLPP
Lcoffee  bagel	PUPPKPPP
Lcoffee  drink	NPPPSPPP
Lcoffee  milk	PTPPLPPP
Lcoffee with cream	PUMPPPPP
Lcoffee with oat	PTLPPPPP
Lcoke and a	VPPPPKPP
Lcold  turkey	XLPPMPPP
Lcooked , with butter	PMNPUPPP
Lcooky  crumble	UMMPRPPP
Lcooky  dough	MONPWPPP
Lcooky  sleigh	LPPPTPPP
Lcooky , lowsugar	PPNPSPPP
Lcooky , vanilla	PPMPSPPP
Lcooky , with chocolate	PLMPWPPP
Lcorn  salsa	PPJPVPPP
Lcorn , cooked	PPMPSPPP
Lcorn on the cob	ONOPUPPP
Lcouch  potato	UNNPPPPP
Lcrazy  feta	PPKPVPPP
Lcream  cheese	PLNPVPPP
Lcream  pie	PPLPTPPP
Lcream  tea	PUPPKPPP
Lcream and onion	PLKPZPPP
Lcream of wheat	PPMPTPPP
Lcrepe with nutella	PJVPPPPP
Lcrisp  chocolate	PSRPKPPP
Lcrumble with custard	PTMPPPPP
Lcrumpet  dripping	SPPPMPPP
Lcrushed  peanut	PPLPTPPP
Lcucumber , with peel	LPRPSPPP
Lcup  vanilla	PPUPKPPP
Lcurry  beef	PNJPXPPP
Lcurry  vegetable	PPVPJPPP
Lcurry , whole	NPOPUPOP
Lcurry and rice	PUPPKPPP
Lcurry with brown	PROPPPPP
Ldaikon  oroshi	PPMPTPPP
Ldal  #02	PPPPPVKP
Ldal  bhaat	PTSPIPPP
Ldal  chicken	PWLPMPPP
Ldaliya with vegetable	PMTPOPPP
Lday  #01	UPPPPKPP
Lday  #02	[PPPPKKP
Lday  #03	UPPPPLPP
Ldaz  green	PMPPTPPP
Ldaz  vanilla	PPJPVPPP
Ldecaf , with nondairy	PNNPTPPP
Ldevil on horseback	LPPPTPPP
Ldidnt  touch	VPPPOLOP
Ldinner  energy	OPPPPSMQ
Ldipped in olive	OTMPPPPP
Ldog  #w0half	SPPPPRKP
Ldosa  #02	PPPPPKVP
Ldosirak  bulgogi	OOUPMPPP
Ldouble  no	IPXPOPPP
Ldrink  iced	OMVPMPPP
Ldrumstick  #02	PPPPPNRP
Ldrumstick , skinon	PPKPUPPP
Ldry  weight	JPPPWPPP
Ldumpling  #03	MPPPPPSP
Ldumpling with chili	PRNPPPPP
Ldurian  #02	PPPPPLUP
Ledamame  #01	PPPPPTLP
Legg  #01	OPPPPLVP
Legg  #02	RPPPOLTP
Legg  #exactg	PPPPPVKP
Legg  cheese	PLPPTPPP
Legg  cracked	UPOPMPPP
Legg  custard	PPKPVPPP
Legg  drop	OPOPUOOP
Legg  fried	NMMPXPPP
Legg  gravy	PPJPVPPP
Legg  hot	PVNPLPPP
Legg  rice	PNUPMPPP
Legg  small	PPPPPRKT
Legg  spinach	PKPPUPPP
Legg  thick	PSSPKOPP
Legg  yolk	NPKPXPPP
Legg and cheddar	PMRPRPPP
Legg and feta	PULPOPPP
Legg on toast	PLOPUPPP
Leggplant , filled	NPOPTPPP
Lenergy  #exactg	TPPPPLPP
Lenjoyed  a	KPPPPUPP
Less  a	UPPPPKPP
Lextra  #05	KOPPPPPU
Lextra  #w1	IPPPPPWP
Lextra  a	KOPOQSSP
Lextra  butter	MWOONPPP
Lextra  cheese	OWMNOPPP
Lextra  egg	NZLNNPPP
Lextra  fried	PWKPNPPP
Lextra  hot	RNJOVPPP
Lfafda  jalebi	PTPPLPPP
Lfage  2%	PPKPVPPP
Lfage  nonfat	NPMPVPPP
Lfage  total	MPPPTPPP
Lfan with bamboo	PVJPPPPP
Lfat  added	LPPPUPPP
Lfat  trimmed	MPMPVPPP
Lfeather  light	TLPPPPPP
Lfig  jam	PLNPVPPP
Lfigure  day	OPNPSPPP
Lfigure  figure	KVPPPPPP
Lfigure  layer	LPPPUPPP
Lfigure  topping	ISUOQPPP
Lfilled with rice	OLRPTPPP
Lfillet  #02	PPPPOJWP
Lfinish the broth	KPPUPPPP
Lfinish the noodle	UPOLPPPP
Lfish  rice	PJPPVPPP
Lfish , papadum	PJVPPPPP
Lfish and chip	QMPPSPPP
Lfish in lemon	OPNPUPPP
Lfluffy  #w2	OVPPPKPP
Lfor  #01	UPPPPKPP
Lfor  #w1	TPPPPPLP
Lfor  tea	YHPPPPPP
Lfrancomanca  no	MPPPSPPP
Lfrench  vanilla	PPMPTPPP
Lfresh , peeled	PPLPUPPP
Lfried  rice	PMNPVPPP
Lfrittata with arugula	PSMPPPPP
Lfrom  #02	LPPPPVOP
Lfrom  #exactg	OPPPPVKP
Lfrom  #w1	NPPPPTNP
Lfrom  a	UPPPPMOP
Lfrom  aunitcan	TPPPPONP
Lfrom  fresh	LPRPRPPP
Lfrom  jo	ULOPPPPP
Lfrozen  mango	PPNPRPPP
Lfru  raspberry	PMOPTPPP
Lfry  #02	OPPPPKWP
Lfry  energy	PPPPPPMS
Lfull  plate	LPPPOQUP
Lgai , glutinous	PMSPPPPP
Lgammon  egg	PVOPKPPP
Lgarden  fresh	TLPPPPPP
Lgarlic  rice	PMLPWPPP
Lgently  spiced	TMPPPPPP
Lgingerbread  man	OPPPQPPP
Lgive  a	TPPPPLPP
Lglace and rice	PUKPPPPP
Lglenfiddich  #03	MPPPUPNP
Lgo  banana	UKPPPPPP
Lgo  chocolate	POVPKPPP
Lgood  egg	VLNOPPPP
Lgoreng  mcdonald	LPPPUPPP
Lgousto  chicken	PPKPUPPP
Lgrabbed  a	LPPPPTPP
Lgrape  green	POVPKPPP
Lgrape  jelly	PNMPVPPP
Lgrapefruit  soda	POMPTPPP
Lgreek  yogurt	POOPRPPP
Lgreen ) , no	LPPPTPPP
Lgrilled  pork	PPKPUPPP
Lguava with sour	OUMPOPPP
Lgum  watermelon	PMTPOPPP
Lguo  spicy	LPWPNPPP
Lgyro  pita	PNMPUPPP
Lhad  #01	JPPPPQRS
Lhad  #02	GPPPPRVR
Lhad  #03	IPPPPRUP
Lhad  #w0half	LPOPPNXO
Lhad  #w1	JPPPPQWP
Lhad  #w2	UNPPPMRP
Lhad  #w3	KOPPPQUP
Lhad  aunitbit	FPPPP[PP
Lhad  aunitcup	UPPPPJRP
Lhad  aunitglass	TPPPPLQO
Lhad  coffee	LTPPPPPP
Lhad  doughnut	UKPPPPPP
Lhad  energy	OPPPPSPN
Lhad  large	NPPPPOTP
Lhalf and half	POMPVPPP
Lhalfsugar  l	OPOPNPUP
Lharissa  chicken	POHPXPPP
Lhave  #w2	LPPPPPTP
Lheirloom  tomato	PPLPTPPP
Lhim  a	TPPPPLPP
Lhome the bacon	VLOOPPPP
Lhoney  butter	PNOPTPPP
Lhoney  roasted	PNNPUPPP
Lhoneycomb  yoajung	UOPPLPPP
Lhoroyoi  peach	PNUPNPPP
Lhot  chili	UMOPOPPP
Lhummus and roasted	PLPPTPPP
Lhusband and wife	MOPPVOPP
Licing on the cake	UONPNPPP
Lidli  #01	PPPPPKUP
Lidli  #02	PPPPPLUP
Lim on a	UPPPOLPP
Linto  figure	JPPPWPPP
Linto  hot	LPUPOPPP
Lis  scrambled	VLNPPPPP
Lits  apple	UOLPPPPP
Ljagariko  salad	PPXPHPPP
Ljan  #02	TPPPPPLP
Ljelly  energy	IPQPUPQO
Ljelly on a	OPPPUKPP
Ljelly on wheat	PPSPNPPP
Ljeonju  bibim	OPNPTPPP
Ljerry  strawberry	POKPVPPP
Ljuice , 100%	OPVPKPPP
Ljuice , not	IPSPTPPP
Ljumbo  oat	PPLPTPPP
Ljump  over	LPPPTPPP
Ljust  #w1	LPPPPPUP
Ljust  a	LPPPPUPP
Lkadhi  rice	PWPPIPPP
Lketchup  rice	PPKPUPPP
Lkid  fish	LTPPPPPP
Lkielbasa  sauerkraut	PSPPMPPP
Lkimchi  tofu	PLOPUPPP
Lkingsmill  #0/001	NOOPUPOP
Lkon  lou	PPMPSPPP
Lkopi  lowsugar	OPJPWPPP
Lkronenbourg  lager	PNNPTPPP
Lkueh  bangkit	MOOPTPPP
Lkueh  dry	PPTPLPPP
Llacroix  key	PPUPKPPP
Llasagna  salad	PUPPKPPP
Llater  a	MPPPPSPP
Llatte  #unitshot	PPQPPRMP
Llatte  iced	OOVPMPPP
Llatte and a	VPPPPKPP
Llatte with nonfat	PNUPMPPP
Llean  only	MPPPSPPP
Lleft  #w0a	NPOPPOOV
Lleft  #w0three	VPOPPOMO
Lleftover  chicken	MSPPPPPP
Lleftover  rice	PMUPNPPP
Lleg  roasted	PPUPLPPP
Llemak  ayam	PVPPJPPP
Llemon  lime	PNLPWPPP
Llemongrass  beef	PPJPVPPP
Llemongrass  tofu	PPKPUPPP
Llentil and sweet	PMPPTPPP
Lless  lowsugar	PPJPVPPP
Llevel  #02	RPPPWNKO
Llike  #03	IPPPPRSR
Llike  #04	JPPPPPVP
Llike  #w3	JPPPPRUP
Llike  #w4	KPPPPSSP
Llike  a	[PPPPDRP
Llike  mashed	UKPPPPPP
Llike  pea	TNNPPPPP
Llime  rice	PPJPVPPP
Llobster with bread	PLOPUPPP
Llog  a	KPPPPUPP
Llorraine  slice	PPPPLOUP
Llotus  seed	PPMPSPPP
Llox  spread	JPPPVPPP
Llunch  energy	LPPPPOOV
Lluwei  broccoli	PPUPLPPP
Lm and ms	OONPUPPP
Lmac and cheese	PMPPUPPP
Lmackerel  #w0half	OPLPPVOP
Lmackerel on toast	PUOPLPPP
Lmade  asize	SPPPPMPP
Lmagnum  double	POLPVPPP
Lmandu  #03	OPPPONTP
Lmango  a	MPPPSPOP
Lmango  salad	PMNPUPPP
Lmango  salsa	PMNPUPPP
Lmarrickville  pork	UPLPOPPP
Lmartini  #02	UPPPOPLP
Lmasala  potato	PPJPVPPP
Lmata  rice	PNMPVPPP
Lmate  cheese	PPVPJPPP
Lmayam with orange	PULPPPPP
Lmaybe  #w3	LPPPPRRP
Lmaybe  #w4	MPPPPPTP
Lmayonnaise  jacket	PLPPTPPP
Lmayonnaise and bacon	PLOPTPPP
Lmayonnaise on a	LPPPOUPP
Lme  #02	KPPPPUPP
Lmeal  #02	UPPPPMOP
Lmeat  only	LPOPUPPP
Lmeatball  hot	OPMPTPPP
Lmeatloaf madewith beef	PPLPTPPP
Lmedium  sugarfree	PNMUPPPP
Lmee  dry	PPVPJPPP
Lmelt on rye	PPUPLPPP
Lmian  soup	PPUPKPPP
Lmilk  #05	LPSPNPSP
Lmilk  #exactml	PPPPOKVP
Lmilk  hot	MPVPNPPP
Lmilk  ice	PPKPUPPP
Lmilk  sugar	PTQPLPPP
Lmilk ( 2%	OONPTPPP
Lmilk , reducedfat	PPVPJPPP
Lmilk , unsweetened	OPVPLPPP
Lmilk and a	LPPPPUPP
Lmilo with milk	PUKPPPPP
Lmince and potato	PUPPKPPP
Lmint  lime	PTQPKPPP
Lmint  mayonnaise	PPIPWPPP
Lminus the crust	LPPUPPPP
Lmiso  glazed	ONNPUPPP
Lmom  is	MPPPSPPP
Lmoong  bean	PPIPWPPP
Lmorning  tea	UKPPPPPP
Lmorning with a	NPPPPRPP
Lmushroom  #exactg	PPPPPQJU
Lmustard  green	PNKPWPPP
Lmy  bowl	SPPPPMPP
Lmy  bread	VKOPPPPP
Lmy  breakfast	UKPPPPPP
Lmy  mom	LPPPTPPP
Lmy  tea	HYPPPPPP
Lneep  potato	PUPPLPPP
Lnigiri  #02	PPPPPMSP
Lno  #01	QPPOWMLP
Lno  #02	RPPOVKMP
Lno  added	KPORSPPP
Lno  bread	MPPTPPPP
Lno  bun	LOORTPPP
Lno  butter	JOPTSPPP
Lno  drink	VPPMNPPP
Lno  fat	NPPTNPPP
Lno  hum	NPPSPPPP
Lno  potato	UOPLPPPP
Lno  rice	PONSPPPP
Lno  shell	LPPUPPPP
Lno  topping	KPPUPPPP
Lno  whipped	ONPSPPPP
Lno . #01	QPPPTLOP
Lno _ \u5976	NPOTOPPP
Lno _ \u7f8e\u4e43\u6ecb	LPPTPPPP
Lno _ \u9999	MPPTPPPP
Lnonfat ( nonfat	PPMPTPPP
Lnoodle  #w0half	PPOPPMUP
Lnoodle  broth	PPTPLPPP
Lnoodle  dry	MNUPPPPP
Lnoodle  salad	PKNPVPPP
Lnoodle in cold	NOSPPPPP
Lnoodle with beef	OMUPOPPP
Lnoodle with egg	PULPOPPP
Lnoodle with frozen	PUMPOPPP
Lnoodle with milk	PKUPPPPP
Lnormal  portion	NPPPPPRP
Lnot so fried	PLPPUPPP
Lo  lowsugar	PPMPSPPP
Lo  unsweetened	OPLPVPPP
Loat  #exactg	VPPPPRJP
Loat  #unitcup	PPPPPKUP
Loat  milk	OTNOQOOP
Loat  soaked	VPLPNPPP
Loat and honey	PLPPTPPP
Loatmeal  pot	PPPPUMNP
Loatmeal with hot	PKVPOPPP
Loaxaca  cheese	PPJPVPPP
Loff  a	UPPPPLPP
Loff  energy	UPPPPPPL
Lold  rice	PPKPUPPP
Lomelette  ham	PUMPNPPP
Lomelette , with cheese	PMNPUPPP
Lomelette with ham	PTLPPPPP
Lone  energy	PPPPVOKP
Lonigiri  #02	LPPPPPTP
Lonion  cream	PKPPUPPP
Lonly  #w0half	MPNPPRTO
Lonly  a	LPPPPTPP
Lopened  aunitcan	SPPPPMPP
Lorange  peel	LPOPUPPP
Lorange  sugar	PLMPWPPP
Lother  #w0half	UPPPRPKN
Lover  a	JPPPPVPP
Lover  milk	MNVOPPPP
Lover  quinoa	PTLPPPPP
Lover  rice	KTTNPPPP
Loyster  cracker	PMPPTPPP
Lp  #unitcup	UPPPPLOP
Lpadang  beef	PNSPNPPP
Lpapaya  drink	MPPPSPPP
Lpapaya  sambar	PMPPSPPP
Lparmesan  dressing	PPTPLPPP
Lpast  #w2	UPPPPPKP
Lpasta , with tomato	PNNPUPPP
Lpasta in a	TPPPPLPP
Lpasta with cherry	PVJPPPPP
Lpaste  lavosh	OTOPNPPP
Lpastrami on rye	OMNPWPPP
Lpeach  vibe	NPOPTPPP
Lpeach and cream	PSPPMPPP
Lpeach in juice	OOUPMPPP
Lpeanut  butter	RNMPTPPP
Lpeanut  sugar	PPLPTPPP
Lpepero  almond	PPTPLPPP
Lpepper  #02	PPPPPTMP
Lpesto  #exactg	PPPPPPKU
Lpickled  green	PONPSPPP
Lpie , pastry	PNNPTPPP
Lpie with carrot	PTLPPPPP
Lpig in blanket	MONPWPPP
Lpigeon  pea	OPLPUPPP
Lpineapple  vodka	PMPPTPPP
Lpiping  hot	UMOPOPPP
Lpizza  chicken	POUPLPPP
Lpizza with extra	KPOPVPPP
Lpizza with garlic	PULPPPPP
Lpizza with olive	PMTPPPPP
Lpodi  ghee	PTPPMPPP
Lpoh  egg	PNLPVPPP
Lpok  dry	PPVPJPPP
Lpoke with brown	PMSPPPPP
Lpopcorn , with nut	PMOPSPPP
Lpork  cutlet	NPKPWPPP
Lpot  beef	PPNPRPPP
Lpot  energy	PPPPONUO
Lpot with sesame	PULPOPPP
Lpotato  chip	PLOPUPPP
Lpotato  gravy	POMPTPPP
Lpotato  green	PTPPMPPP
Lpotato , baked	OPUPLPPP
Lpotato , fresh	OPMPVPPP
Lpotato , from	OPMPTPPP
Lpotato with tuna	PYKPNPPP
Lpotpy with a	UPPPPKPP
Lprata  fish	PRPPOPPP
Lpre  cooked	OPMPTPPP
Lprepared  a	LPPPPTPP
Lpretzel , salted	PPMPSPPP
Lprotein  #exactg	UPPPVKKO
Lprotein  caramel	PPSPNPPP
Lprotein  chicken	PPVPKPPP
Lprovolone  mike	OPTPMPPP
Lpudding  set	SPPPMPPP
Lpuffed  rice	PPKPUPPP
Lpukka  #w2	PPPPSNOP
Lpumpkin  feta	PLPPTPPP
Lpupusa with curtido	MUOPPPPP
Lquartersugar  iced	OOTQMPPP
Lquesadilla , cut	UPKPPPPP
Lr - #01	OPPPULOP
Lramen with ajitama	PKVPPPPP
Lramyeon with egg	PTLPPPPP
Lratatouille of zucchini	PPTPLPPP
Lraw  weight	VPPPKPPP
Lready  made	NPPPRPPP
Lready  salted	OPMPTPPP
Lready  to	KPPPUPPP
Lreese  big	PPPPVOKP
Lrib  rice	PKPPUPPP
Lrice  #02	PPPPPWJP
Lrice  #05	NOPPOPUP
Lrice  #unitbowl	PPPPPJYM
Lrice  #w0half	OOUPPLTM
Lrice  #w1	MPPPOROS
Lrice  brown	NLVPPPPP
Lrice  cake	OLOPUPPP
Lrice  chicken	PRVPIPPP
Lrice  drumstick	OMVPMPPP
Lrice  energy	PPPPPPMS
Lrice  lunch	TNPPNPPP
Lrice  milk	PKLPYPPP
Lrice  noodle	POFP\\PPP
Lrice  omelette	PVPPJPPP
Lrice  salad	PKPPUPPP
Lrice  sausage	PMLPWPPP
Lrice  skinless	LOOXNPPP
Lrice  small	OPOPONWO
Lrice  soup	OLUPPPPP
Lrice  wine	OOKPVPPP
Lrice , long	MPMPVPPP
Lrice , short	MPNPUPPP
Lrice , with carrot	PNNPTPPP
Lrice and pea	PMMPWPPP
Lrice with chicken	PNTPOPPP
Lrice with fried	PULPOPPP
Lrice with ginger	PVKPOPPP
Lrice with raisin	PMOPUPPP
Lrice with white	PLUPOPPP
Lroasted  almond	POOPSPPP
Lroll  cabbage	PIOPWPPP
Lroll  mini	OOUPNPPP
Lroll  up	JPPPVPPP
Lroll , hotdog	PMOPTPPP
Lroll with barbecue	PMTPPPPP
Lrooibo  tea	PMPPTPPP
Lroot  beer	PNMPUPPP
Lrose  syrup	PPKPUPPP
Lruffle  cheddar	PMOPTPPP
Lrum and diet	PIPPWPPP
Lrum and raisin	PNMPUPPP
Lsalad  #01	SPPPPSJP
Lsalad  #w0half	PPPPPTLP
Lsalad  chicken	PUMPNPPP
Lsalad  croissant	ONNPUPPP
Lsalad  pita	PTPPLPPP
Lsalad , madewith light	PPKPUPPP
Lsalad , no	NPPPRPPP
Lsalad madewith mayonnaise	PPTPLPPP
Lsalad with a	VPPPPKPP
Lsalad with cheese	PPKPUPPP
Lsalad with chicken	POVPKPPP
Lsalad with crab	PPKPUPPP
Lsalad with vinaigrette	PVMPNPPP
Lsalmon  avocado	PMMPVPPP
Lsalmon  cucumber	PKPPUPPP
Lsalmon  potato	PUPPLPPP
Lsalmon  teriyaki	OONPTPPP
Lsalmon and vegetable	PVPPJPPP
Lsalsa  rioja	PMNPVPPP
Lsalt  pork	PPLPTPPP
Lsandwich  crisp	OTOPNPPP
Lsandwich  grilled	OKVPPPPP
Lsandwich  meal	LPPPTPPP
Lsandwich , on white	PONPTPPP
Lsandwich on biscuit	NONPUPPP
Lsandwich on wheat	OPMPUPPP
Lsandwich on wholemeal	PPSPNPPP
Lsardine on toast	PKPPUPPP
Lsauce  #unitslice	PPPPPSKS
Lsausage  #02	OPPPOMUP
Lscampi and chip	PNPPSPPP
Lseafood  boil	LPPPTPPP
Lset  a	PPPPVKPP
Lset  meal	KPPPUPPP
Lset  rice	PMTPNPPP
Lset with rice	PLUPPPPP
Lshandy , #w0half	TPPPPMOP
Lshandy of lager	PPTPLPPP
Lsiakap  #w2	OOPPUONP
Lside  up	KPPPUPPP
Lsince  sliced	TONPPPPP
Lsingle  scoop	IPPPPQVP
Lsixinch with cheese	PLTPPPPP
Lsliced  bread	UNPPMPPP
Lsmall  bowl	ONOONSSP
Lsmall  plate	NPPPOOPU
Lsmoothy , with whole	OPNPUOPP
Lsnack  #01	UPPPPKPP
Lsoda  sweet	NPTPNPPP
Lsoda  water	POLPUPPP
Lsome  grape	LUOPPPPP
Lsorry  #02	KPPPPPUP
Lsotteok  skewer	SPPPMPPP
Lsoup  energy	PPPPPMUP
Lsoup  steamed	PULPPPPP
Lsoup with ham	PNUPNPPP
Lsoup with sliced	PNSPPPPP
Lsour  grape	WIPPPPPP
Lsour  pork	OPLPUPPP
Lsoy  dressing	PPMPTPPP
Lspice  level	PPMPUPOP
Lspritzer of white	POUPLPPP
Lstall  #04	TPPPPPMP
Lstirfry  vegetable	PNLPVPPP
Lstole  #02	KPPPPUPP
Lstole  #03	KPPPPUPP
Lstrawberry  jam	POLPUPPP
Lstrawberry  lemon	PNMPVPPP
Lstrawberry  shortcake	OPNPSPPP
Lstuffing , baked	OPKPUPPP
Lsub  sixinch	OPOPMNVP
Lsubstitute , scrambled	PPLPTPPP
Lsubway  sixinch	PPPPUOMP
Lsuch  a	WPPPPIPP
Lsugarfree  hot	OPVPLPPP
Lsunny  side	MPPPTPPP
Lsuper  bowl	VOPPNOPO
Lsushi  rice	PPKPUPPP
Lsushi , topped	KPPPUPPP
Lsweet  pepper	PPMPSPPP
Lsweet  sour	OPMPTPPP
Lsweet and salt	PPMPSPPP
Lsweet and salty	OOLPVPPP
Lsweetened with light	ONMPVPPP
Lsyrup  bacon	PTOPMPPP
Lsyrup  soaked	TLPPPPPP
Lt  #02	PPPPUKPP
Ltable  #03	TPPPPLPP
Ltaco  #02	OPPPNNUP
Ltaco , beef	POMPTPPP
Ltaco with consomme	NUMPPPPP
Ltake  #03	NPPPUPMP
Ltaro  icecream	PPKPUPPP
Ltea  #02	PPPPTQKP
Ltea  #04	MPVPNPOP
Ltea  brewed	TPLPPPPP
Ltea  nonfat	MPUPNPPP
Ltea with milk	OVLPQOPP
Lteddy  pack	PPPPMPTP
Ltelur  #w0half	PPPPUNMP
Ltelur  masin	OONPTPPP
Ltexa  barbecue	OPKPVPPP
Lthat  #w1	UPPPPMMP
Lthat  a	SPPPPMPP
Lthere  a	TPPPPLPP
Lthick  white	PPKPUPPP
Ltoast  #unitslice	PPPPPNSP
Ltoast with cabbage	PMTPPPPP
Ltoasted  white	OPMPTPPP
Ltoasted with butter	PUKPOPPP
Ltofu  rice	PUOPLPPP
Ltofu  stirfry	SSPPJPPP
Ltofu , dried	POLPUPPP
Ltokyo  lobster	PMMPVPPP
Ltomato  broth	PPMPSPPP
Ltomato  focaccia	PTOPLPPP
Ltomato  juice	OOJPXPPP
Ltomato  mayonnaise	PPTPLPPP
Ltomato , cooked	PPJPVPPP
Ltook  #w1	LPPPPOVP
Ltopped with granola	PSMPPPPP
Ltopped with mango	PTLPPPPP
Ltsukemen  regular	OPNPOPTP
Ltuna  rice	PTSPJPPP
Lufit  #exactg	OPPPUPMP
Luh  a	KPPPPUPP
Lumaibo  corn	PMVPMPPP
Lupma with pea	PMSPPPPP
Luttapam  sambar	PTPPLPPP
Lvada  #02	NPPPPMVP
Lvegetable  #w1	TPPPPOMP
Lvegetable  rice	PMOPTPPP
Lvegetable ( carrot	PPLPUPPP
Lvermicelli  rice	PPKPUPPP
Lvide  chicken	PPLPTPPP
Lwaffle  peanut	PWMPMPPP
Lwalker  salt	PPVPJPPP
Lwas  #02	KPPPPSRP
Lwas  #exactg	KPPPPTRP
Lwas  #w2	NOPPPTOP
Lwas  aunitbit	UPPPPLPP
Lwas  aunitpiece	VPPPPJPP
Lwas  soup	KUPPPPPP
Lwasabi  pea	PIPPWPPP
Lwater  chestnut	OPKPWPPP
Lwater  cracker	PLPPTPPP
Lwe  #w0shared	OPPPPTPM
Lwell  #w0half	MPPPPPUO
Lwent  banana	RNPPPPPP
Lwhite  peach	PPOPRPPP
Lwhite , cooked	SPQPKPPP
Lwhopper  jr	MOOPVPPP
Lwing and chip	PUPPLPPP
Lwingstop  #03	NPPPONUP
Lworth  a	SPPPPMPP
Lyakult  #05	JPPPXPNP
Lyogurt  #02	PPPPPTLP
Lyogurt  #exactg	PPPPPMUO
Lyogurt  #unittablespoon	PPPPPKUP
Lyogurt  banana	PWKPNPPP
Lyogurt  granola	PSPPMPPP
Lyogurt  mango	PKVPOPPP
Lyogurt  sauce	PPMPSPPP
Lyogurt , plain	PPMPTPPP
Lyogurt , vanilla	PPTPLPPP
Lytf  dry	PPUPKPPP
Lzero  lemon	PNUPMPPP
Lzosui with egg	PLUPOPPP
L\u4e4c\u9f99\u5976\u8336  #w2	PPTPOOOP
L\u53c9\u70e7\u996d  #w0half	OPUPPLOP
L\u5510\u626c\u3052\u5b9a\u98df  #w0half	OPUPPMPP
L\u56db\u5b63\u6625  sugarfree	PPSPNPPP
L\u6392\u9aa8\u4fbf\u5f53  rice	PKVPOPPP
L\u8981  rice	NMPUPPPP
L\u9178\u5976\u7897  greek	PNVPLPPP
L\u91cc  noodle	UPMOPPPP
L\u98df\u5497  item	KPPPPUPP
L\u9ec4\u7116\u9e21\u7c73\u996d  rice	PNTPNPPP
M#0.02  banana	MOPPPUPP
M#0.02  star	WNPPNOOP
M#0/001/4  avocado	PPOPPTOO
M#01  apple	MPPPPUOP
M#01  boiled	PPPPPUKP
M#01  cob	PPPPPKUP
M#01  donne	LPPPPLXP
M#01  go	OPPPPULP
M#01  nest	PPPPPLUP
M#01  olive	PPPPPLTP
M#01  patty	PPPPPLTP
M#01  roll	OPPPPGWS
M#01  roti	OPPPPULP
M#01  st	[PPPPEPP
M#01  tortilla	PPPPPUKP
M#01 , #exactg	OPPPOMUP
M#01 / #02	LPPPPUPP
M#01 : figure	VPPPPNLP
M#01 in the morning	UPPPPNMP
M#01 of my	TPPPPNOP
M#02  after	LPPPPTQP
M#02  banana	UPPPPJQP
M#02  biscuit	PPPPPKUP
M#02  boiled	NPPPPTOP
M#02  buckeye	MOPPPSPP
M#02  butter	PPPPPTMP
M#02  chapati	PPPPPWJP
M#02  cheese	OXPPPIPP
M#02  chutney	PPPPPLTP
M#02  crab	PPPPPUKP
M#02  egg	KXOPORNP
M#02  euro	XPPPPLLP
M#02  figure	MPPPOPUP
M#02  for	XPPPOMLP
M#02  fried	NPPPPVLP
M#02  good	JPPPPVPP
M#02  hrs	XPPPPJNP
M#02  ingredient	PXPPPIPP
M#02  kueh	OPPPPULP
M#02  load	SPPPPMPP
M#02  milk	PSPPPKSP
M#02  nd	]PPPPEOP
M#02  no	PPPPPMSP
M#02  nos	PPPPPMTP
M#02  nugget	PPPPOUMP
M#02  nut	RPPPTKOP
M#02  pav	PPPPPVKP
M#02  point	UPPPPKPP
M#02  puri	PPPPPUKP
M#02  rasher	OPPPOKVP
M#02  rd	VPPPPJPP
M#02  roll	PPPPPJVP
M#02  roti	OPPPOXJP
M#02  rotli	PPPPOULP
M#02  salmon	LPPPOWOP
M#02  sausage	NPPPPVMP
M#02  seed	PPPPPLUP
M#02  set	QPPPPMOT
M#02  spicy	PPPPVRHP
M#02  star	UPPPPNMP
M#02  stop	VPPPPMMP
M#02  th	XPPPPJOP
M#02  today	TPPPPMPP
M#02  tuna	MPPPPTPP
M#02  ula	LPPPPRSP
M#02  white	LPPPPVOP
M#02 : #04	TPPPPMOP
M#02 ^ ^	QOOOOLSS
M#02 of his	LPPPPTPP
M#02 of them	NPPPPOTP
M#02size ^ ^	OOOPOOUP
M#03  almond	OPPPOTOP
M#03  dpo	VPPPPNMP
M#03  gum	PWPPPIPP
M#03  gyoza	LPPPPWNP
M#03  hrs	WPPPPOKP
M#03  ish	UPPPOLPP
M#03  kuai	VPPPPMNP
M#03  ritz	NPPPPRPP
M#03  shrimp	LPPPPVOP
M#03  soaked	MPPPOUOP
M#03  th	TRPPPJPP
M#03 : #04	WOPPPMNP
M#03 of us	TOPPPMPP
M#04  almond	MNPPPUPP
M#04  bean	NVPPPLPP
M#04  buck	WOPPONNP
M#04  cha	KSPPSOOP
M#04  degree	UNPPPMPP
M#04  grain	MVPPPMPP
M#04  h	VOPPPLOP
M#04  length	VNPPPLPP
M#04  p	WOPPOONP
M#04  pringle	NPPPPSPP
M#04  sugar	MPVPNPOP
M#04  tea	MWPPPLPP
M#04  wholemeal	MQPPUOOP
M#04 : #04	UOPPNOPP
M#05  degree	HUVPOOOP
M#05  ish	JNOPPOSV
M#05  kcl	IPPPPPSS
M#05  rice	NPPPNPTP
M#exactg  chicken	PPPPPVKP
M#exactg  cooked	NPPPPKUR
M#exactg  down	WPPPPMMP
M#exactg  drained	NPPPPNUO
M#exactg  dry	MPPPOLXO
M#exactg  each	OPPPPI[N
M#exactg  fibre	UPPPPNMP
M#exactg  frozen	PPPPPSMP
M#exactg  hummus	PPPPPTLP
M#exactg  milk	PPPPOOSP
M#exactg  no	SPPPPLPR
M#exactg  oat	OPPPPZHP
M#exactg  paneer	OPPPPUMO
M#exactg  port	UPPPPKPP
M#exactg  protein	\\PPPUIGP
M#exactg  raw	MPPPPNVO
M#exactg  rice	PPPPPXIP
M#exactg  serving	LPPPPUPP
M#exactg  sugar	YPPPRILP
M#exactg ^ ^	OOOPPKRV
M#exactkg  thi	TPPPPLPP
M#exactml  milk	PPPPPVKP
M#exactml ^ ^	MPOPQORR
M#exactoz ^ ^	NPPPOOVN
M#unitbite ^ ^	VPPPPOKO
M#unitbowl  rice	PPPPPYHP
M#unitbowl ^ ^	PPPPOOJY
M#unitcup  jasmine	PPPPPSMP
M#unitcup  rice	POPPPWKP
M#unitcup  sea	PXPPPHPP
M#unitfinger  combo	POPPUPMP
M#unitglass  red	PPPPPULP
M#unititem  corn	PPPPPTLP
M#unititem  yogurt	PPPPPLTP
M#unititem ^ ^	MPPPPPWM
M#unititem _ \u4eba	VPPPPPJP
M#unitpiece  salmon	OPPPPTMP
M#unitpot ^ ^	SPPPPPLS
M#unitshot  extra	PPTPPPMP
M#unitslice  rice	PPPPPJVP
M#unitsquare ^ ^	PPPPPPTL
M#unittablespoon ^ ^	OPPPPLWO
M#unitteaspoon ^ ^	PPPPPLVO
M#w0half  avocado	NONOO[LO
M#w0half  bagel	NPPPPSPP
M#w0half  banana	NPNPPXMP
M#w0half  coffee	VPPPPLOP
M#w0half  cucumber	PPOPPMUP
M#w0half  egg	NPMPPXOO
M#w0half  for	SPPPPNPO
M#w0half  lager	TPPPPMOP
M#w0half  later	TPPPPPMP
M#w0half  lemonade	VPNPPMPP
M#w0half  masak	PPPPUNMP
M#w0half  milk	VPNPPNOP
M#w0half  noodle	VPPPPLOP
M#w0half  now	NPPPPNUO
M#w0half  price	VPOPPPKP
M#w0half  rice	LPYPOQKO
M#w0half  strength	PUSPPJMP
M#w0half  time	VPPPPLNP
M#w0half  were	VPOPONNP
M#w0half , #exactg	PPPPOPSN
M#w0half of extra	OPPPPTNP
M#w0shared ^ ^	PPOPPPKW
M#w0split  bill	ONPPPTPO
M#w1  at	LPPPPPTP
M#w1  crust	OPPPUNNP
M#w1  energy	KPPPUMSP
M#w1 of the little	UPPPPNNP
M#w2  at	NOPPOPTP
M#w2  cheese	OWPPPJPP
M#w2  cloud	MOPPPTPP
M#w2  colour	OVPPPKPP
M#w2  egg	MUMPOUNO
M#w2  energy	MNPPPMPY
M#w2  fresh	OXPPPIPP
M#w2  god	PTPPPLPP
M#w2  milk	PWPPOKOP
M#w2  more	PPPPPMUO
M#w2  pea	YPPPPGPP
M#w2  rassa	OOPPUONP
M#w2 , no	TPPPPOLP
M#w2 _ \u5206	PPWPMNOP
M#w3  #w4	XOPPNMOP
M#w3  at	TPPPPNNP
M#w3  olive	NPPPOTPP
M#w3  past	UPPPONOP
M#w3  saltine	MPPPPVOP
M#w3  vegetable	PTPPRLOP
M#w3  wholemeal	MPPPPUOP
M#w4  tortilla	NOOPPUPP
M196  double	PLMSSPPP
M2%  #exactg	PPKPUPPP
M5  star	VKOPPPPP
Ma  after	LPPPPPTP
Ma  alien	KPPPUPPP
Ma  babybel	KPPPPUPP
Ma  bad	RPPPPNPP
Ma  banana	MPPPPTPP
Ma  black	MPPPPSPP
Ma  boiled	LPPPNWOP
Ma  burrito	TPPPPLPP
Ma  cafe	IPPPPXOP
Ma  cappuccino	KPPPPVPP
Ma  cheese	MPPPPTPP
Ma  chicken	SPPPPNPP
Ma  chocolate	UPPPPKPP
Ma  cinnamon	SPPPPMPP
Ma  clementine	JPPPPVPP
Ma  cold	UPPPPKPP
Ma  crisp	LPPPPTPP
Ma  crunchy	LPPPPTPP
Ma  cucumber	LPPPPUPP
Ma  decadent	JPPPPVPP
Ma  deep	KPPPPUPP
Ma  egg	KPPPOVPP
Ma  english	TPPPPMPP
Ma  episode	UPPPPKPP
Ma  everything	KPPPVOPP
Ma  fluffy	JPPPPVPP
Ma  fried	LPPPPUPP
Ma  go	MPPPSPOP
Ma  grain	VPPPPJPP
Ma  hearty	MPPPPSPP
Ma  jam	VPPPPKPP
Ma  juicy	KPPPPUPP
Ma  kitkat	LPPPPTPP
Ma  lemonade	KPPPPUPP
Ma  lentil	NPPPPRPP
Ma  light	WPPPPJOP
Ma  lindor	MPPPPTPP
Ma  lot	SPPPPKSP
Ma  margarita	LPPPPTPP
Ma  medjool	LPPPPTPP
Ma  mini	MPPPPUNP
Ma  moment	TPPPPLPP
Ma  nature	KPPPPUPP
Ma  normal	MPPPPPTP
Ma  olive	RPPPPNPP
Ma  orange	JPPPPWPP
Ma  palm	JPPPPVPP
Ma  panini	VPPPPJPP
Ma  pita	JPPPPVPP
Ma  podcast	VPPPOLOP
Ma  poke	UPPPPLPP
Ma  quesadilla	SPPPPMPP
Ma  quick	UPPPPKPP
Ma  raspberry	VPPPPJPP
Ma  real	VPPPOKPP
Ma  roti	NPPPPSPP
Ma  samosa	LPPPPUPP
Ma  sausage	MPPPPSPP
Ma  second	JPPPPRTP
Ma  single	GPPPPZPP
Ma  sizzling	LPPPPTPP
Ma  sliced	KPPPPUPP
Ma  smallish	KPPPPOWP
Ma  smoked	VPPPPJPP
Ma  snack	UPPPPLPP
Ma  steaming	KPPPPUPP
Ma  stroopwafel	KPPPPUPP
Ma  ting	LPPPPUPP
Ma  tortilla	KPPPSRPP
Ma  total	TPPPPLPP
Ma  towering	JPPPPVPP
Ma  traffic	SPPPPMPP
Ma  trifle	[PPPPEPP
Ma  turkey	UPPPPLOP
Ma  wafer	LPPPPUPP
Ma  walk	TPPPPLPP
Ma  warm	IPPPPXPP
Ma  yogurt	IPPPPXPP
Madded  butter	LNOPWPPP
Madded  fat	IPOUSPPP
Madded ^ ^	RPPPOPPP
Mair  fryer	MTPPOPPP
Mair  suam	MTPPOPPP
Mall  butter	JSTPPPPP
Mall the trimming	LPVPNPPP
Malmond  #unitbox	PPTPLPPP
Maloe  vera	PULPPPPP
Mamul  butter	MTPPOPPP
Mangel  food	KUPPPPPP
Manimal  style	MQUPMPPP
Mapple  #exactg	PMOPTPPP
Mapple and orange	VMMPPPPP
Mapple of my	UMNPPPPP
Mapricot  jam	PVLPOPPP
Masize  #w1	SPOPPIUP
Masize  treat	SPPPPMPP
Mat  room	JPVPPPPP
Maunitbit of a	TPPPPMOP
Maunitcan of worm	SPPPPMPP
Maunitpiece of cake	YPPPPGPP
Maunitpinch of salt	UPPPPKPP
Maunitside of broccoli	VPPPPJPP
Maunitslice of heaven	VPPPPJPP
Maunitspoon ^ ^	WOPPPLOP
Mavocado  bagel	PLPPTPPP
Mavocado  rice	PKQPTPPP
Mavocado  salad	PKPPUPPP
Mavocado ^ ^	ORSPMPPP
Mayam  percik	PVMPMPPP
Mayam ^ ^	PMNPUPPP
Mb  #02	WOOPLPPP
Mbacon  egg	VJQPPPPP
Mbacon  roll	SKOPSPPP
Mbagged  salad	LVPPOPPP
Mbaguette ^ ^	POQPQPPP
Mbaked  #04	TLPPPPPP
Mbaked  egg	LSNPSPPP
Mbaked  potato	OMPPTPPP
Mbaked  sweet	KWOPNPPP
Mbaked ^ ^	UPNPOPPP
Mbakery ^ ^	TOMPPPPP
Mbakewell  tart	PPUPKPPP
Mbaladi  bread	LTPPPPPP
Mbamboo ^ ^	OPVPKPPP
Mbanana  after	JWOPPPPP
Mbanana  honey	PTOPNPPP
Mbanana  leaf	VMMPPPPP
Mbanana  toast	PLOPUPPP
Mbanana ^ ^	PUNPNPPP
Mbanana and #02	PLTPPPPP
Mbanana and cinnamon	PSMPPPPP
Mbangkit ^ ^	MOOPTPPP
Mbar ^ ^	QPPPVPJP
Mbarista ^ ^	LPTPPPPP
Mbase  freekeh	TPNPNPPP
Mbasil  cooked	VJPPPPPP
Mbatch  cooked	UOOPMPPP
Mbath ^ ^	UPNPNPPP
Mbatter ^ ^	UOMPPPPP
Mbattered ^ ^	OPVPKPPP
Mbean  counter	UKPPPPPP
Mbean  curry	PLSPPPPP
Mbean , cheese	PPMPSPPP
Mbeansprout  soup	PTOPMPPP
Mbed ^ ^	VOOPOPMP
Mbeef  vermicelli	PVMPMPPP
Mbeef  \u867e\u6ed1	PPUPKPPP
Mbeef , and vegetable	PPLPTPPP
Mbeef , with bean	PPMPSPPP
Mbeef ^ ^	TPKQQPPP
Mbeef or pork	POKPWPPP
Mbeef with my	WJPPPPPP
Mbegedil ^ ^	PTNPNPPP
Mberry ^ ^	OQSPMPPP
Mbfast  egg	UKPPPPPP
Mbhaat ^ ^	PSRPKPPP
Mbig  apple	YPOPPJOP
Mbig  bowl	KOOPNSTQ
Mbig  cheese	WOPPPKOP
Mbig  cup	OPPPVOLP
Mbig  fish	UNPPPMPP
Mbig  plate	LPPPPPUP
Mbiscuit ^ ^	UNJOTPPP
Mbit of salad	MPPPNVPP
Mblack  sesame	OMVPNPPP
Mblanched ^ ^	NPVPLPPP
Mblood  orange	OMTPQPPP
Mblood  sugar	TMPPPPPP
Mblueberry  #exactg	PNUPMPPP
Mboiled  #exactg	NNUPNPPP
Mboiled ^ ^	MNUPOPPP
Mboiled a \u83dc	OUMPOPPP
Mbone in chicken	LUPPPPPP
Mboston  cream	PNVPLPPP
Mbottom  to	SPPPNPPP
Mbowl _ \u4ed4\u7fc5	OVPPPKPP
Mbraised  beef	PMSPPPPP
Mbraised  pork	MRSPOPPP
Mbread  boat	MNVPPPPP
Mbread  roll	OYOPJPPP
Mbread  street	TOMPPPPP
Mbreakfast  muffin	HVPPRPPP
Mbreast  meat	NOUPMPPP
Mbrewed  from	UPOPMPPP
Mbrickfield ^ ^	UOPPLPPP
Mbrine ^ ^	NPNPTPPP
Mbroccoli  stirfry	PKPPUPPP
Mbroken  into	LOVPOPPP
Mbroth  herb	PPTPLPPP
Mbrowny  for	VKPPPPPP
Mbrowny  point	VMOPOPPP
Mbrowny  was	MSPPPPPP
Mbuckwheat  noodle	NMVPOPPP
Mbulgogi ^ ^	POVPKPPP
Mbun ^ ^	OJSPSPPP
Mbun in the oven	VKPOPPPP
Mbun with sweet	MPPTPPPP
Mbutter and a	PTOPMPPP
Mbutter and milk	PMUPNPPP
Mbutter or margarine	PMNPUPPP
Mbuttered  popcorn	OMVPNPPP
Mbuttered  toast	MVNPOPPP
Mbuttered ^ ^	MZJPNPPP
Mbuttermilk ^ ^	NTQPMPPP
Mby  melissa	LPPPTPPP
Mcab ^ ^	UNMPPPPP
Mcabbage  egg	PMTPPPPP
Mcabbage  no	PUOPLPPP
Mcafe  creme	LUPPPPPP
Mcafe  latte	PNTPNPPP
Mcake ^ ^	TMMOSPPP
Mcalcium  sulfate	OOMPUPPP
Mcaldo  de	NLRPSPPP
Mcan ^ ^	QPPPKPTP
Mcanned  peach	PULPOPPP
Mcanned  white	PUMPNPPP
Mcaramel  custard	NWMPNPPP
Mcaramel  like	SMPPPPPP
Mcarman  muesli	OVOPMPPP
Mcarrot and stick	WIPPPPPP
Mcarrot or green	PPLPUPPP
Mcauliflower  ear	WLNPPPPP
Mcereal  bar	OVOPLPPP
Mcereal  bowl	WIPPPPPP
Mcha  chaan	VOMPNPPP
Mcha  lua	NVMPOPPP
Mchaa ^ ^	PTNPNPPP
Mchai  poh	PPTPMPPP
Mchai ^ ^	NVMPOPPP
Mchamoy ^ ^	MUOPNPPP
Mchapati ^ ^	PULPOPPP
Mchapati and raita	PLTPPPPP
Mcheddar and sour	PNOPSPPP
Mcheese  avocado	POLPVPPP
Mcheese  sauce	PKPPUPPP
Mcheese  stick	PUMPMPPP
Mcheese , tomato	PNMPUPPP
Mcheese and a	PVLPOPPP
Mcheese and bacon	PJUPQPPP
Mcheese and spinach	PTLPPPPP
Mcheese and tomato	ORSPLPPP
Mcheesy  romcom	VKPPPPPP
Mcherry  #exactg	PJTPRPPP
Mcherry on top	WKOPPPPP
Mchicken  caesar	NOOPTPPP
Mchicken  curry	PULPPPPP
Mchicken  pad	LUPPPPPP
Mchicken  panini	PQMPSPPP
Mchicken  pox	UKPPPPPP
Mchicken  rice	SKSPOPPP
Mchicken  roti	PWNPKPPP
Mchicken  wing	PTMPOPPP
Mchicken ^ ^	QLTRNPPP
Mchicken and egg	TKSPNPPP
Mchili  pepper	ULMPRPPP
Mchinese  tea	OUNPOPPP
Mchip  #exactg	PLPPUPPP
Mchip  at	QRQPLPPP
Mchip ^ ^	PNMRTPPP
Mchive ^ ^	OKSPSPPP
Mchocolate  icing	PMOPTPPP
Mchoi  sum	NUNPOPPP
Mchojang ^ ^	KOWPPPPP
Mchopped  salad	OMSPQPPP
Mchopped ^ ^	MOVPMPPP
Mchorizo ^ ^	PNVPLPPP
Mchunk ^ ^	OPPPUPMP
Mchunky  guacamole	ULPPPPPP
Mcilantro ^ ^	NPOSPPPP
Mcinnamon  bread	LTPPPPPP
Mcinnamon  roll	SKMPUPPP
Mcinnamon ^ ^	PXLPMPPP
Mcitron  marmalade	ONUPNPPP
Mcleaned ^ ^	MPUPNPPP
Mclove ^ ^	OPUPLPPP
Mclub  wrap	LTPPPPPP
Mcoated , skinless	OPMPUPPP
Mcoated ^ ^	LPMPWPPP
Mcoating  eaten	NPMPUPPP
Mcobra ^ ^	KUPPPPPP
Mcocoa  butter	WLNPPPPP
Mcocoa ^ ^	OMQPSPPP
Mcoconut  milk	QIVPRPPP
Mcoconut  rice	PQSPMPPP
Mcoconut  yogurt	PUOPLPPP
Mcoconut ^ ^	PQPPPPPP
Mcoffee  bean	SPMPPPPP
Mcoffee  cocoa	PNVPMPPP
Mcola ^ ^	NMVPOPPP
Mcold  soy	NOSPPPPP
Mcold ^ ^	LPUPPPPP
Mcold _ \u6d77\u5e26\u4e1d	NVNPNPPP
Mcoleslaw ^ ^	OWNPLPPP
Mcombo ^ ^	KPPPUPPP
Mcomfort  food	TPNPNPPP
Mconsomme ^ ^	OTNPPPPP
Mcook in sauce	MPNPUPPP
Mcooked  #exactg	NMWPOPPP
Mcooked  oatmeal	LUPPPPPP
Mcooked  sausage	VJPPPPPP
Mcooked  white	LUPPPPPP
Mcooked , with butter	OPMPUPPP
Mcooked ^ ^	MOVPNPPP
Mcooking  spray	OOMPVPPP
Mcooky  crumble	VMNPNPPP
Mcool  bean	TNOPOPPP
Mcorn  chowder	NUNPPOPP
Mcorn  cup	PYNPJPPP
Mcorn on the cob	PVKPQPPP
Mcornbread ^ ^	PTRPJPPP
Mcosta  medium	UKPPPPPP
Mcrab  meat	PPLPTPPP
Mcracked ^ ^	TPNPNPPP
Mcrazy  feta	MQUPMPPP
Mcream  latte	PJPPVPPP
Mcream  sauce	PMMPWPPP
Mcream and sugar	PUNPMPPP
Mcream of the crop	VNNPNPPP
Mcream of wheat	LTPPPPPP
Mcream or white	PLNPWPPP
Mcreaming  soda	LOUPPPPP
Mcreamy  avocado	VNLPPPPP
Mcreme ^ ^	OOMPTPPP
Mcrinkle  fry	NWNPMPPP
Mcrisp  for	PNPPRPPP
Mcrisp ^ ^	NQOOTPOP
Mcrumbled ^ ^	NOVPLPPP
Mcrunch ^ ^	OPNPTPPP
Mcrushed  peanut	MNUPPPPP
Mcrusty  roll	KXMPOPPP
Mctr  benne	MSPPPPPP
Mcubed ^ ^	OPVPKPPP
Mcup of tea	VPPPPLOP
Mcupcake so i	KUPPPPPP
Mcurd ^ ^	NUOPOPPP
Mcurry  sauce	OTPRLPPP
Mcurtido ^ ^	NTOPPPPP
Mcustard  french	VKPPPPPP
Mcut  into	MPVPNPPP
Mcutlet  egg	PPLPUPPP
Mdahi ^ ^	OWLPNPPP
Mdaily  nut	KUPPPPPP
Mdanmuji ^ ^	NTPPNPPP
Mdarjeeling ^ ^	LVPPOPPP
Mdark  green	OKKP\\PPP
Mdark  roasted	LRRPPPPP
Mdashi ^ ^	LOUPPPPP
Mdate  night	XJPPOPPP
Mdate  scone	JVPPPPPP
Mdauphinoise ^ ^	OUNPNPPP
Mday  #03	SOPPNPPP
Mday  old	IPWPPPPP
Mde  milanesa	WPPPJPPP
Mdemi  glace	PKVPPPPP
Mdidnt  touch	VNNPNPPP
Mdiet  snapple	NUOPNPPP
Mdiet ^ ^	OOLPVPPP
Mdinner  roll	MYOOMPPP
Mdinner ^ ^	WPOPLPPP
Mdip ^ ^	QLNPUPPP
Mdouble  espresso	PLTPPPPP
Mdouble  lemon	ONNPUPPP
Mdouble  shot	QRRPLPPP
Mdr  rice	VJPPPPPP
Mdrained ^ ^	LPSPQPPP
Mdrawn  butter	KVPPPPPP
Mdressing ^ ^	NNPNWPPP
Mdried  frozen	POLPUPPP
Mdried ^ ^	NOVPMPPP
Mdrink ^ ^	LPPPTPPP
Mdry  jan	UMNPPPPP
Mdry  mix	MRKPVPPP
Mdry  toast	JXNPPPPP
Mdry  weight	KPWPNPPP
Mdry  zero	OPLPUPPP
Mdry ^ ^	SOQPMPPP
Mdunkin  medium	SMPPPPPP
Mdurian ^ ^	PKOPVPPP
Meel on rice	LPVPNPPP
Megg  #exactg	PKTPRPPP
Megg  bagel	PLPPTPPP
Megg  burger	PLNPVPPP
Megg  freezing	TLPPPPPP
Megg  fried	POUPMPPP
Megg  no	PRJRRPPP
Megg  roasted	PTOPMPPP
Megg  salad	ONTPPPPP
Megg  toast	OKNPXPPP
Megg  white	UKPPQPPP
Megg and avocado	PUKPPPPP
Megg and milk	PMSPOPPP
Megg in #unitbasket	XMKPPPPP
Megg in it	SPMMSPPP
Megg on my	UKPPPPPP
Melevense  energy	TLPPPPPP
Menergy  #exactg	NOPPPMPW
Menergy  apple	PPPPONTP
Menergy  at	QPPPPMOS
Menergy  breakfast	OOPPPMPV
Menergy  browny	PPPPUPKP
Menergy  burned	WPPPPKPM
Menergy  chicken	OOPPOUPN
Menergy  for	NPPPPNRR
Menergy  left	WPPPPNPK
Menergy  lunch	NPPPPNPU
Menergy  pack	PPPPPVMN
Menergy  protein	OPPPOUNO
Menergy  ready	OPPPPVNM
Menergy  sandwich	POPPOTPO
Menergy  snack	PPPPPLPT
Menergy  worth	OPPPPWPK
Menergy  yogurt	OOPPPWNL
Menergy ^ ^	NOOOONSU
Menergy on the label	PPPPOPMT
Mespresso  by	UNMPPPPP
Meverything  seasoning	IVQPPPPP
Mextra  egg	ZKMPOPPP
Mextra  filling	LPPPUPPP
Mextra  guacamole	SPMPPPPP
Mextra  gum	JVPPPPPP
Mextra  hot	IPVPQPPP
Mextra  meat	KPOPVPPP
Mextra  sambal	VMNPOPPP
Mextra  vegetable	KPPPUPPP
Mextra ^ ^	TPNPNPPP
Mfarmer  cheese	MPTPPPPP
Mfat  added	NPMRTPPP
Mfat ^ ^	NNORTPPP
Mfeather  light	SMPPPPPP
Mfeta  #exactg	PWKPNPPP
Mfeta  salad	PKNPWPPP
Mfever  tree	ISUPOPPP
Mfiber  #w1	KUPPPPPP
Mfiber ^ ^	RMPPQPPP
Mfig and honey	PKUPPPPP
Mfigure  am	WKPPOOPP
Mfigure  figure	ULPPPPPP
Mfigure  hour	LUPPOPPP
Mfigure  layer	IWOPQPPP
Mfigure  min	TQPPMOOP
Mfigure  minute	KTPPSPPP
Mfigure  pm	ULPPROPP
Mfigure  step	ULPPOPPP
Mfigure  week	SMPPPPPP
Mfilled  tortellini	LPPPTPPP
Mfilled with vegetable	KPOPVPPP
Mfishcake  cabbage	PVMPMPPP
Mflaked  almond	PVMPNPPP
Mflat  noodle	LOWPOPPP
Mflavored  #exactg	VPKPPPPP
Mflavored  whole	JPOPVPPP
Mflavored ^ ^	YPJPNPPP
Mfoam  roll	UKPPPPPP
Mfor  dinner	WPPPJPPP
Mfortune  cooky	LXOPNPPP
Mfree  browny	RNPPPPPP
Mfree  range	LTPPPPPP
Mfrench  bean	SSOPKPPP
Mfrench  onion	PVOPLPPP
Mfresh  #exactg	NPVPLPPP
Mfresh  fig	LTPPPPPP
Mfresh  gazpacho	TLPPPPPP
Mfresh  meat	UKPPPPPP
Mfresh  milk	OKXPOPPP
Mfresh  orange	OVLPOPPP
Mfresh  squeezed	WPJPOPPP
Mfresh ^ ^	PPJPVPPP
Mfridge  cig	JVPPPPPP
Mfried  burrito	LPWPNPPP
Mfried  cauliflower	OLOPVPPP
Mfried  cheese	PUNPMPPP
Mfried  chicken	SOLPTPPP
Mfried  egg	PUOPMPPP
Mfried  onion	PMUPOPPP
Mfried  rice	MMRQUOOO
Mfried ^ ^	WOLPPPPP
Mfrom  concentrate	JPSPSPPP
Mfrom  dried	MPLPWPPP
Mfrom  dry	OPMPTPPP
Mfrom  frozen	KPVPOPPP
Mfrom  mix	KPPPUPPP
Mfrom  restaurant	KPVPOPPP
Mfrozen  #w1	XOLPNPPP
Mfrozen  banana	OIYPPPPP
Mfrozen  meal	HTMPWPPP
Mfrozen  vegetable	NVNPNPPP
Mfrozen  yogurt	PONPTPPP
Mfruit or nut	PNNPTPPP
Mgalbi ^ ^	SSKPPPPP
Mgao ^ ^	KPRPSPPP
Mgarden  vegetable	NWPPLPPP
Mgarlic  bread	USONLPPP
Mgarlic  dip	PVKPOPPP
Mgarlic  rice	PVKPPPPP
Mgarlic  sauce	OJTQSPPP
Mgelato ^ ^	OMQPTPPP
Mginger  beer	PLUPPPPP
Mginger  from	WMMPPPPP
Mginger  lemon	POUPLPPP
Mginger  syrup	OVKPPPPP
Mginger  tea	HXOPRPPP
Mgirl  dinner	TLPPPPPP
Mgizzard ^ ^	MRSPMPPP
Mglass of red	OXPPPHPP
Mglass of white	PYPPPGPP
Mglazed  salmon	ONNPUPPP
Mglenfiddich  #03	KUPPPPPP
Mglutinous  rice	PLUPPPPP
Mgolden  bubble	LPRSQPPP
Mgomen ^ ^	MVOPNPPP
Mgraham  cracker	PKQPSPPP
Mgrain  rice	NOOPUPPP
Mgrande ^ ^	OPOPNOVO
Mgrandma  pizza	KUPPPPPP
Mgranola  bar	OUNPNPPP
Mgrated  cheese	OTMPPPPP
Mgrated  daikon	PVMPMPPP
Mgravy ^ ^	OQMQSPPP
Mgravy and a	PMUPOPPP
Mgreek  salad	PXNPKPPP
Mgreen  bean	PVKPOPPP
Mgreen  chutney	PRRPMPPP
Mgreen  onion	PTLPPPPP
Mgreen  salad	PWKPOPPP
Mgreen  tea	QMRPRPPP
Mgrilled  chicken	PNVPNPPP
Mgrilled  salmon	PTLPPPPP
Mgrilled  sandwich	ONNPUPPP
Mgrilled  shrimp	LWOPOPPP
Mgrilled  tomato	PTLPPPPP
Mground  from	UOMPOPPP
Mgs  #04	HXPPPPPP
Mguacamole ^ ^	RQRPKPPP
Mgujju  thali	LTPPPPPP
Mgula  melaka	PKUPPPPP
Mhalf  baked	VLLPRPPP
Mhalloumi  salad	PLPPUPPP
Mham ^ ^	OQJQTPPP
Mhand  torn	MPUPNPPP
Mhangover  cure	TPPPLPPP
Mharissa  chicken	ONVPNPPP
Mharmless  harvest	MSPPPPPP
Mherb  flecked	SMPPPPPP
Mhigh  fiber	MOPPUPPP
Mhint  water	PWPPOKOP
Mhoisin , cucumber	PJVPPPPP
Mholy  basil	KPUPPPPP
Mhomemade  chili	JVPPPPPP
Mhomemade  lemonade	UKPPPPPP
Mhomemade  lentil	JVPPPPPP
Mhomemade ^ ^	NOMPWPPP
Mhoney and lemon	PLTPPPPP
Mhoneycomb ^ ^	OLRPSPPP
Mhorseradish ^ ^	OSQPMPPP
Mhot  bar	VOMPNPPP
Mhot  cider	LTPPPPPP
Mhot  lemon	NXOPKPPP
Mhot  pepper	MMVPOPPP
Mhot  potato	[FOPPPPP
Mhot  stone	WONPKPPP
Mhot  water	MOWPMPPP
Mhot  wrap	PONPSPPP
Mhot _ \u5976\u8336	NUOPNPPP
Mhotdog  bun	PLOPUPPP
Mice  spice	VJPPPPPP
Micecream ^ ^	OUNPNPPP
Miced  lemon	PSQOMPPP
Miced  milk	PVLPNPPP
Micing ^ ^	MLTRRPPP
Micing on the cake	VMNPOPPP
Mincluded ^ ^	TPPPLPPP
Minnocent  strawberry	MTPPPPPP
Minside  scoop	JVPPPPPP
Minside ^ ^	WPOPJPPP
Minto  #exactg	TPPPLPPP
Mis  a	MPPPSPPP
Mitem  egg	MPOPPTPP
Mitem  had	YPPPKOMP
Mjacket  potato	OMOPVPPP
Mjackson  height	TOMPPPPP
Mjar  salad	OVPPPKPP
Mjeera  rice	OWKPOPPP
Mjuice  from	JVPPPPPP
Mjuice  junction	TPPPLPPP
Mjuice ^ ^	QJQRQPPP
Mjumbo  oat	NUTPPIPP
Mkadala  curry	PVPPJPPP
Mkale  from	TLPPPPPP
Mkale  tahini	PQOPPPPP
Mkaya  butter	PPTPMPPP
Mkcal ^ ^	YNOLOPPP
Mkesar ^ ^	NPUPMPPP
Mkey  lime	OOTPNPPP
Mkimchi  #01	PUPPLPPP
Mkimchi ^ ^	PTIPSPPP
Mkinako ^ ^	OTQPLPPP
Mkiwi  flatmate	UKPPPPPP
Mkkakdugi ^ ^	PTLPPPPP
Mkombu ^ ^	PMSPPPPP
Mkopi  o	PTMPOPPP
Ml ^ ^	OPPPLPUP
Mlady  grey	MWOPNPPP
Mlap  cheong	PLTPPPPP
Mlarge  bowl	OPOPONPU
Mlatte  at	LTPPPPPP
Mlatte  energy	MUPPMPPP
Mlatte  makeup	TLPPPPPP
Mlatte  no	RLPPRPPP
Mlatte ^ ^	OSMPQPPP
Mlayer ^ ^	VPOPKPPP
Mlayer of eggplant	WPMPMPPP
Mleaf ^ ^	OUOORPMO
Mlean ^ ^	NPLPWPPP
Mleftover  rice	WOJPPPPP
Mleg  ham	LWOPPPPP
Mleg  like	TMPPPPPP
Mlemon  aioli	PTMPPPPP
Mlemon  butter	NQMPTPPP
Mlemon  pepper	PNVPLPPP
Mlemon and sugar	PVJPPPPP
Mlemonade ^ ^	OKSOTPPP
Mlentil  #unitcup	PTPPMPPP
Mless  lowsugar	OPTPMPPP
Mlettuce  cup	OTMPPPPP
Mlight  creamy	OPLPTPPP
Mlight  meat	PPUPLPPP
Mlight  sweetener	ONMPVPPP
Mlight  syrup	MPVPMPPP
Mlight ^ ^	MPPPSPPP
Mlight or dark	PPNPRPPP
Mlightly  salted	LROPTPPP
Mlimau  iced	PSMPPPPP
Mlime  juice	PXMPLPPP
Mlittle  rice	MPOPNVOP
Mlol ^ ^	SPPPMPPP
Mlondi ^ ^	LVPPOPPP
Mlondon  bagel	LTPPPPPP
Mlong  bean	PKVPPPPP
Mlong  day	UPPPLPPP
Mlong  island	JWPPPPPP
Mlotus  root	PMRPRPPP
Mlowfat ( 1%	OPKPWPPP
Mlunch  box	VMOPOPPP
Mm ^ ^	YOMPLPPP
Mmanner  oat	NRPPPPPP
Mmargarine ^ ^	PKNPVPPP
Mmargarita  from	UKPPPPPP
Mmargherita ^ ^	PLSPQPPP
Mmarigold  yogurt	MSPPPPPP
Mmarmalade ^ ^	NUOPOPPP
Mmarmite ^ ^	PUOPLPPP
Mmarshmallow ^ ^	MSLSPPPP
Mmasala  chai	PTMPPPPP
Mmascarpone ^ ^	PUKPPPPP
Mmattha ^ ^	PULPOPPP
Mmayonnaise  sub	PLOPUPPP
Mmayonnaise  type	NRKPUPPP
Mmayonnaise and celery	PMWPMPPP
Mmcdonald  #03	UKPPPPPP
Mmcdonald  cheeseburger	LUPPPPPP
Mmeal  prep	YLPPKPPP
Mmeal ^ ^	MPPPTPPP
Mmeat ^ ^	SOMPRPPP
Mmeatball ^ ^	ONOPTPPP
Mmedium ^ ^	PPMPKPYP
Mmee  kia	PLVPNPPP
Mmee  sua	PRNPPPPP
Mmelted  cheese	OMPPTPPP
Mmike  way	OPTPMPPP
Mmild ^ ^	MOTPPPPP
Mmilk  #01	PRPPOPPP
Mmilk  #02	PVPPJPPP
Mmilk  had	UONPPPPP
Mmilk  honey	PVPPJPPP
Mmilk  tea	RFRPUPPP
Mmilk  was	UMMPPPPP
Mmilk and a	OULPOPPP
Mmilky  fresh	TLPPPPPP
Mmince ^ ^	WOMMOPPP
Mmini  marshmallow	PUPPONOP
Mmini  pepper	PUPPPKPP
Mmini  pork	PLPPPUPP
Mmini and a	POVPKPPP
Mmint  mayonnaise	PNTPNPPP
Mmisir  wot	ORRPMPPP
Mmiso  soup	OWMPMPPP
Mmixed  leaf	PSMPPPPP
Mmixed  vegetable	PLUPOPPP
Mmixed ^ ^	UPLPOPPP
Mmocha ^ ^	PNMPVPPP
Mmom  is	LPPPTPPP
Mmomo and yuzu	WKOPPPPP
Mmoong  bean	LOVPNPPP
Mmorning  roll	IUPPSPPP
Mmorning  tea	TLPPPPPP
Mmtr  rava	LTPPPPPP
Mmunchy  energy	UKPPPPPP
Mmuscat ^ ^	LSUPMPPP
Mmushroom  sauce	PLNPVPPP
Mmushy  pea	PTMPPPPP
Mmy  mom	LPTPQPPP
Mnacho , i	TLPPPPPP
Mnasi  impit	PMSPPPPP
Mnature  valley	GXPPRPPP
Mneep  potato	PUOPMPPP
Mnegi ^ ^	LPUPNPPP
Mnew  pot	JVPPPPPP
Mnewton ^ ^	UONPOPPP
Mno  #01	JPPPVPPP
Mno  #02	JSPPSPPP
Mno  added	LPPPUPPP
Mno  bake	JSPPSPPP
Mno  bun	PPWPJPPP
Mno  butter	TNPPNPPP
Mno  dressing	KPOPVPPP
Mno  fear	LPPPUPPP
Mno  milk	UPPPKPPP
Mno  onion	TPNPNPPP
Mno  regret	SPPPNPPP
Mno  rice	XPPPIPPP
Mno  sauce	MPPPSPPP
Mnondairy  milk	PNLPWPPP
Mnonfat  #exactg	PPLPTPPP
Mnonfat  milk	OSRPLPPP
Mnoodle  pork	PNVPLPPP
Mnoodle  some	UPMOPPPP
Mnoodle  soup	PNNPUPPP
Mnt \$ figure	TPMPOPPP
Mnut ^ ^	RLNOUPPP
Moat  cortado	OUPPLPPP
Moat  flour	PKUPPPPP
Moat  latte	OSOPQOPP
Moat ^ ^	OMUPOPPP
Moatmeal  cardigan	TLPPPPPP
Moaxaca  cheese	OMTPPPPP
Moil ^ ^	QNKPVPPP
Mold  fashioned	SNPPQOPP
Mold  town	HXPPPPPP
Molive  oil	NTTOLPPP
Monion  #exactg	PVNPLPPP
Monion  flavored	POLPUPPP
Monion  ring	PVKPOPPP
Morange  sugar	PULPOPPP
Morange  while	LTPPPPPP
Morange and a	MSPPPPPP
Morder # figure	UPPPPLPO
Mover  easy	MRWPJPPP
Mover  rice	WONPLPPP
Mover the wall	LPPPTPPP
Moyster  cracker	PUMPNPPP
Moyster  egg	PMUPNPPP
Moyster  sauce	PWPPJPPP
Mp  #unitcup	UMOPOPPP
Mpad  thai	WJPPOPPP
Mpan  dulce	KUPPPPPP
Mpancake  day	VJPPPPPP
Mpancake ^ ^	QPLOTPPP
Mpanini ^ ^	QLNPUPPP
Mpapaya  sambar	PSPPMPPP
Mparmesan  salad	PKPPVPPP
Mparmesan ^ ^	NWOONPPP
Mpassionfruit ^ ^	PMWPLPPP
Mpasta  bowl	ULOPPPPP
Mpasta  la	UKPPPPPP
Mpasta ^ ^	NKQPWPPP
Mpatty  is	UPKPPPPP
Mpea  puree	OUNPOPPP
Mpea  risotto	PLOPUPPP
Mpea  soup	UJQPPPPP
Mpea , carrot	PNUPMPPP
Mpea ^ ^	OULPPPPP
Mpea and hot	PTOPMPPP
Mpea in a	UMOPPPPP
Mpeanut  #exactg	PUKPPPPP
Mpeanut ^ ^	PRORMPPP
Mpeanut and dried	PMUPNPPP
Mpear  shaped	VLOPPPPP
Mpearl  jam	ULOPPPPP
Mpeel ^ ^	JPQRSPPP
Mpeeled ^ ^	NOVPMPPP
Mpepper  sauce	PSLPRPPP
Mpepper  strip	MVNPOPPP
Mpepperoni ^ ^	PLWPNPPP
Mperinaise ^ ^	MUQPMPPP
Mphulka ^ ^	MTPOPPPP
Mpickled  carrot	OLSPSPPP
Mpickled  cucumber	PUJPRPPP
Mpickled  onion	PLUPPPPP
Mpickled  turnip	OTNPOPPP
Mpiece of cake	WNPPPMOP
Mpig in blanket	LRRPPPPP
Mpigeon  pea	NONPUPPP
Mpineapple  vodka	PNKPWPPP
Mpink  grapefruit	JTUPNPPP
Mpiping  hot	TMOPOPPP
Mpistachio ^ ^	PRSPKPPP
Mpita  pocket	PLOPUPPP
Mpita  salad	PUPPKPPP
Mpizza ^ ^	SKQOQPPP
Mplain  bagel	LQTPPPPP
Mplain  rice	PVKPPPPP
Mplain ^ ^	YMOPMPPP
Mplain and simple	VPLPNPPP
Mplant  milk	OPMPVPPP
Mpod ^ ^	JPUPQPPP
Mpodded ^ ^	NNTPPPPP
Mpolenta ^ ^	OUNPNPPP
Mpopper ^ ^	NVNPNPPP
Mpork  #exactg	PLTPOPPP
Mpork  belly	QNXPJPPP
Mpork  floss	PUIPSPPP
Mpork  roll	UPLPOPPP
Mpork  scratching	PVLPOPPP
Mpork ^ ^	PLVPNPPP
Mport ^ ^	TMOPPPPP
Mportion ^ ^	LPPPPPUP
Mpot  from	NPPPUPMP
Mpot  noodle	MUOPOPPP
Mpot ^ ^	OONPMPWP
Mpotato  bhaji	PMTPPPPP
Mpotato  carrot	POSPOPPP
Mpotato  sagu	NVLPPPPP
Mpre  cooked	KPLPYPPP
Mprotein  #01	KPPPUPPP
Mprotein  #exactg	VLMPQPPP
Mprotein  chicken	WPLPNPPP
Mprotein ^ ^	KPOPVPPP
Mpudding  lane	UNNPOPPP
Mpuerto  rican	NPNPUPPP
Mpuff  pastry	PLVPOPPP
Mpumpernickel ^ ^	PLPPSPPP
Mpurple  sweet	NVPPLPPP
Mquartered ^ ^	OPVPKPPP
Mquartersugar ^ ^	NPUPNPPP
Mquinoa  salad	ONOPTPPP
Mraisin ^ ^	PKQPUPPP
Mrasher  bacon	WLMPPPPP
Mraspberry  #unitpiece	PMOPTPPP
Mready  made	KPMPXPPP
Mready  salted	OPUPMPPP
Mready  to	HVRPPPPP
Mred  bean	OQVQJPPP
Mred  date	PJUPRPPP
Mred  herring	WLNPOPPP
Mred  hot	VJPPPPPP
Mred  leicester	PMTPOPPP
Mred  rice	PULPPPPP
Mred  sauce	LOVPPPPP
Mreducedfat ^ ^	PPJPWPPP
Mregular  cola	PTPPPLPP
Mregular  size	OPNPOPUP
Mremoved ^ ^	LPPPTPPP
Mrendang  ayam	PUOPMPPP
Mrestaurant  curry	JVPPPPPP
Mrestaurant , #exactg	OPMPUPPP
Mrestaurant ^ ^	SOLPRPPP
Mrestaurant _ \u9505\u8d34	KUPPPPPP
Mrhubarb  crumble	NRPPPPPP
Mrice  ball	PITPSPPP
Mrice  black	PQRPLPPP
Mrice  bowl	SHKPZPPP
Mrice  box	PKOPUPPP
Mrice  cereal	PNLPVPPP
Mrice  from	OTNPPPPP
Mrice  green	PVPPJPPP
Mrice  had	OUSPJPPP
Mrice  miso	PVQPIPPP
Mrice  noodle	PKUPQPPP
Mrice  omelette	PVNPLPPP
Mrice  pea	PUPPKPPP
Mrice  rasam	PVKPPPPP
Mrice  skinless	PJPPVPPP
Mrice  soup	PJUPQPPP
Mrice  water	WJOPPPPP
Mrice _ \u5269	WNLPOPPP
Mrice _ \u540e	TLPPPPPP
Mrice and mince	OMUPPPPP
Mrice and pea	PYNPIPPP
Mrice and salad	PLTPPPPP
Mrinsed ^ ^	OPUPMPPP
Mripe  banana	TMMPRPPP
Mroasted  #exactg	POVPLPPP
Mroasted  cauliflower	PSOPNPPP
Mroasted  pepper	PLQPSPPP
Mroasted  potato	PWLPNPPP
Mroasted  red	PJSPSPPP
Mroasted ^ ^	POWPJPPP
Mroll of kimbap	VJPPPPPP
Mrolled ^ ^	TPMPOPPP
Mroot  beer	MUOPPPPP
Mrosemary  focaccia	KUPPPPPP
Mroti ^ ^	PXJPOPPP
Mruby  red	VLPPPPPP
Mrutabaga ^ ^	OUOPMPPP
Mrye  bread	OXPPJPPP
Msabja  vermicelli	OMTPPPPP
Msabzi ^ ^	PLOPVPPP
Msaffola  masala	LTPPPPPP
Msage  butter	LUOPPPPP
Msage ^ ^	QNVPKPPP
Msalad  bar	VKPPPPPP
Msalad  cream	PXPPIPPP
Msalad  day	TLPPPPPP
Msalad  dressing	PPKPUPPP
Msalad  flavored	PPUPKPPP
Msalad  was	JVPPPPPP
Msalad and #02	NUOPNPPP
Msalsa  #exactg	PKRPSPPP
Msalsa  class	TMPPPPPP
Msalsa on the side	PTLPPPPP
Msalt ^ ^	QQJPTPPP
Msalt and vinegar	POVPLPPP
Msalted  caramel	OPMPTPPP
Msalted  duck	PTOPMPPP
Msambal ^ ^	OSTPJPPP
Msandwich ^ ^	PMOPUPPP
Msauce ^ ^	OMORSPPP
Msauerkraut ^ ^	NVMPOPPP
Msausage , ate	PTKPRPPP
Msausage in batter	OMTPPPPP
Mscallion ^ ^	PKVPPPPP
Mschmear of cream	ULPPPPPP
Mscooped  up	YPMPJPPP
Mscrambled , or fried	PPLPTPPP
Msea  salt	PLNPWPPP
Msea ^ ^	WNMOOPPP
Mseared  scallop	MTPPPPPP
Msemi ^ ^	NMUPPPPP
Mseparately ^ ^	UPPPLPPP
Msharp  cheddar	LWPPNPPP
Mshatteringly  crisp	TMPPOPPP
Msheet  pan	LVPPPOPP
Mshell ^ ^	FPRRUPPP
Mshelled  edamame	LTPPPPPP
Mshelled ^ ^	OOUPLPPP
Mshepherd  purse	OOUPNPPP
Mshort  grain	MQNPTPPP
Mshort  stack	SMPPPPPP
Mshort and sweet	UONPOPPP
Mshredded  beef	POVPLPPP
Mshredded  cabbage	PVLPOPPP
Mshredded  mozzarella	OTMPPPPP
Mshrimp  #exactg	PSMPPPPP
Mshrimp  broccoli	PSKPRPPP
Mshrimp  cocktail	PPVPJPPP
Mshrimp  cracker	PULPOPPP
Mshrimp  posture	UKPPPPPP
Mshrimp  rice	PIRPVPPP
Mshrimp ^ ^	QMPPSPPP
Mside  up	MPPPTPPP
Msingle  origin	JSPPTPPP
Msingle  scoop	YOOPIPPP
Msixinch  no	PPPPMPTP
Msize  #03	JVPPPPPP
Mskin ^ ^	HPPUTPPP
Mskinless ^ ^	NOLWPPPP
Mskinon , #exactg	PPMPSPPP
Msleigh  ride	LPPPTPPP
Mslice  rice	PPPPTLPP
Mslice ^ ^	MPPPRPRP
Msliced  bread	SPNPPPPP
Msliced  into	MPUPNPPP
Msliced  onion	PTLPPPPP
Msliced  pork	PMTPOPPP
Msliced  up	UPLPOPPP
Mslimfast ^ ^	PPLPTPPP
Mslow  cooked	RTNPLPPP
Mslow  cooker	NUNPOPPP
Msmall  #unitbowl	POPPOWLP
Msmall  bag	OPPPPOSO
Msmall  bowl	OPOPNMTR
Msmall  chip	NPOPOWMP
Msmall  plate	NPOPPLOX
Msmall  potato	[RPPOFOP
Msmall  rice	OOOPP[JO
Msmall  sprite	POPPPUMP
Msmall  wonton	PYPPPHPP
Msmall ^ ^	MPPPIOYR
Msmashed  avocado	OUOPMPPP
Msmoked  haddock	PLTPQPPP
Msmoked  salmon	OYKOOOOO
Msmoky  chicken	TLQPPPPP
Msmooth  peanut	JVPPQPPP
Msoda  water	PSUPIPPP
Msoda ^ ^	PKUOQPPP
Msoft  chapati	WIPPPPPP
Msoft  drink	PNTPOPPP
Msoft  idli	VJPPPPPP
Msoft  shell	LTPPPPPP
Msoft  taco	JWOPPPPP
Msoft  tofu	PKUPPPPP
Msoft  white	OLVPPPPP
Msoft ^ ^	TPKPRPPP
Msoftened ^ ^	PPTPLPPP
Msoup  no	UOPRIPPP
Msoup ^ ^	MNOQUPPP
Msoup with egg	PPUPKPPP
Msour  bamboo	OLTPPPPP
Msour  grape	XIOPPPPP
Msour  plum	OVMPNPPP
Msouth  beach	KUPPPPPP
Msouthern  fried	KUPPPPPP
Msoy  bean	RTMPNPPP
Msoy ^ ^	PLVPOPPP
Mspaghetti ^ ^	PMMPWPPP
Mspear ^ ^	OPPPUPMP
Mspicy  hot	PMMPVPPP
Mspicy  jambalaya	TLPPPPPP
Mspicy  nugget	OSLPRPPP
Msponge  jelly	PPTPMPPP
Mspray of frylight	TLPPPPPP
Mspread  from	KPPPUPPP
Mspread ^ ^	LPTPQPPP
Mspread and tomato	MPPPTPPP
Msquare ^ ^	SPPPRPLO
Msqueezed  from	TPOPMPPP
Msriracha ^ ^	PUOPMPPP
Msteamed  fish	NVMPPPPP
Msteamed  milk	OOSPPPPP
Msteamed ^ ^	ONVPMPPP
Mstew ^ ^	SMMOSPPP
Mstill  warm	UPNPNPPP
Mstir  fried	WPNPLPPP
Mstirfry  vegetable	PVPPKPPP
Mstirfry ^ ^	QLOPUPPP
Mstone ^ ^	KNUSPPPP
Mstoned ^ ^	OPUPLPPP
Mstore  lunch	RNPPPPPP
Mstore ^ ^	WLOPOPPP
Mstrawberry  cheesecake	PNMPUPPP
Mstreet  toast	IWPPPPPP
Mstuffing , sprout	PTLPPPPP
Msu  ji	LVNPPPPP
Msub ^ ^	PLUPOPPP
Msubway ^ ^	WMOPOPOP
Msugarfree  iced	PMWNOPPP
Msugarfree  tea	PVNPMPPP
Msugarfree _ \u8c46\u6d46	NWMPOPPP
Msunday  lunch	VLOPOPPP
Msundried  tomato	PLRPSPPP
Msunny  side	L[LPNPPP
Msuper  bowl	VLOPPPPP
Msuper  green	KVRPMPPP
Msuper  ring	LTPPPPPP
Msurf and turf	LTPPPPPP
Msushi  rice	PNVPMPPP
Msushi and i	LTPPPPPP
Msweet  as	XKNPOPPP
Msweet  cherry	MTPPPPPP
Msweet  curd	OVMPOPPP
Msweet  dahi	OTNPPPPP
Msweet  iced	JVPPPPPP
Msweet  sauce	PNWPLPPP
Msweet  tea	PSPPMPPP
Msweet , juicy	QOPPPPPP
Msyrup  soaked	UKPPPPPP
Mt  #02	JWPPPPPP
Mtajin and chamoy	PTLPPPPP
Mtake  #03	ISPPTPPP
Mtall  blonde	PPPPPTLP
Mtea  break	WIPPPPPP
Mtea  egg	MYOPLPPP
Mtea  energy	WIOPQPPP
Mtea  tonight	VJPPPPPP
Mtea  was	ROOPPPPP
Mtea with #02	MSPPPPPP
Mtea with milk	OTPPNPPP
Mteh  o	PTMPOPPP
Mten  don	OKSPRPPP
Mteriyaki  chicken	OMVPNPPP
Mthi  isnt	IWPPPPPP
Mthick  beehoon	NOUPONPP
Mthick  crust	MQPPTOOP
Mthick  white	OPTPPNPP
Mthin  crust	MTQPPOOO
Mthin ^ ^	OPPPUPLP
Mthum  up	PTPPMPPP
Mting ^ ^	LUOPPPPP
Mtiny  #w1	UPOPNPOP
Mtip ^ ^	UNOPOPPP
Mtoast  #01	PKPPUPPP
Mtoast  after	VJPPPPPP
Mtoast  egg	PSSPKPPP
Mtoast and a	PTQPKPPP
Mtoasted  white	OKVPOPPP
Mtoasted ^ ^	WOMPNPPP
Mtoaster  pastry	LTPPQPPP
Mtoasty  granola	ULPPPPPP
Mtoffee ^ ^	POUPMPPP
Mtofu  miso	PTPPLPPP
Mtofu  puff	PLTPPPPP
Mtomato  broth	ONVPMPPP
Mtomato  juice	OWSPHPPP
Mtomato  soup	ORTPLPPP
Mtomato or tomato	POOPRPPP
Mtopping ^ ^	IPSRRPPP
Mtorn ^ ^	PPVPKPPP
Mtortilla ^ ^	PMQPSPPP
Mtotal ^ ^	VOOPMPPP
Mtricep  dip	TLPPPPPP
Mtriple  shot	NRPPPPPP
Mtuna  mayonnaise	PQUPLPPP
Mtuna in springwater	PJVPPPPP
Mturkey  sandwich	PLUPPPPP
Mturkey ^ ^	VOLPNPPP
Mturkish ^ ^	NOPPTPPP
Mturnip  egg	OMXPMPPP
Mtwice  baked	IWPPPPPP
Muncooked ^ ^	NOTPOPPP
Muni  president	HXPPPPPP
Munsweetened  almond	PKUPPPPP
Munsweetened  soy	PWKPOPPP
Munsweetened , #exactg	PPKPUPPP
Munsweetened ^ ^	NPSPOPPP
Mup ^ ^	MPPPSPPP
Mupper  crust	LUPPPPPP
Mvanilla  #exactg	POVPKPPP
Mvanilla  candle	TLPPPPPP
Mvanilla ^ ^	MQPPSPPP
Mvanilla with aunithandful	NPVPLPPP
Mvanilla with caramel	PPMPSPPP
Mvegetable  combo	LTPPPPPP
Mvegetable ( carrot	PNOPTPPP
Mvegetable ^ ^	PMQPSPPP
Mvitagen ^ ^	MTPPOPPP
Mvodka  seltzer	PMPPTPPP
Mwalnut and brown	PVJPPPPP
Mwarm  milk	IXOPPPPP
Mwarm  pita	VLNPPPPP
Mwater ^ ^	POTONPPP
Mwatermelon  sugar	ZGOPPPPP
Mwheat  bun	OPMPTPPP
Mwheat ^ ^	LOSPRPPP
Mwheat with all	PPUPLPPP
Mwhey  powder	PTLPPPPP
Mwhey ^ ^	PJTPSPPP
Mwhich  was	TPOPNPPP
Mwhipped  butter	MUPPNPPP
Mwhipped  potato	KRQPRPPP
Mwhite  bean	POKPVPPP
Mwhite  bun	MMSPTPPP
Mwhite  butter	PZKPLPPP
Mwhite  chocolate	PPRPNPPP
Mwhite  rice	OXKPNOPP
Mwhite  wine	PQTPLPPP
Mwhite ^ ^	NMOPVPPP
Mwhite and wild	PPLPTPPP
Mwhiz and onion	NPTPNPPP
Mwhole  day	TNPPPPPP
Mwhole  enchilada	WNPPPLPP
Mwhole  fruit	OPNPUOPP
Mwhole  milk	NQSOPPOO
Mwhole  team	TPOPOOOP
Mwhole  thing	KPOPNPXP
Mwhole  truth	LXPPPLPP
Mwhole ^ ^	LPWPQPLP
Mwhole or reducedfat	PPMPUOPP
Mwholefood  hot	VJPPPPPP
Mwholemeal  spaghetti	PTMPPPPP
Mwholemeal , homemade	POMPUPPP
Mwholemeal ^ ^	RMUPMPPP
Mwithout  added	KPPPUPPP
Mwithout  other	MPPPTPPP
Mwrap ^ ^	TLOPQPPP
Myam  sweet	PMTPPPPP
Myellow  noodle	MLYPNPPP
Myellow  rice	OTOPOPPP
Myellow ^ ^	PPKPUPPP
Myerba  mate	LTPPPPPP
Myoajung ^ ^	UOPPLPPP
Myogurt  covered	PJWPPPPP
Myogurt  granola	OPUPMPPP
Myoutiao  pineapple	PMUPNPPP
Myoutiao ^ ^	OXNPKPPP
Mzero ^ ^	LPLPXPPP
Mzi  char	VLOPOPPP
Mzucchini ^ ^	POSPNPPP
M\u4e1d ^ ^	NPMPUPPP
M\u51bb\u67e0\u8336  lowsugar	PVMPMPPP
M\u5206  sugar	OPLPUPPP
M\u5364\u86cb ^ ^	PTNPNPPP
M\u5473 ^ ^	OPLPUPPP
M\u5473\u589e  soup	MTPPPPPP
M\u5634\u8fb9\u8089 ^ ^	PTNPMPPP
M\u5929\u6c14\u597d\u51b7 ^ ^	TOPPMPPP
M\u5976  oil	NPOTOPPP
M\u62cc\u996d ^ ^	PUPPLPPP
M\u73cd\u73e0 ^ ^	PSNPOPPP
M\u7c89 ^ ^	MOPPTPPP
M\u7f8e\u4e43\u6ecb ^ ^	LPPTPPPP
M\u8584\u8106 ^ ^	LPSSNPPP
M\u8d70\u8471 ^ ^	LOOWNPPP
M\u91cc  noodle	VONPNPPP
M\u98df\u3079\u3061\u3083\u3063\u305f ^ ^	UOPPLPPP
M\u997c ^ ^	NTOPPPPP
M\u9985 ^ ^	VONPMPPP
M\u9999 _ \u83dc	MPPTPPPP
N#0/04  detail	PONPSPPP
N#01  bean(-	SJRPPPPP
N#01  bread()	TQNPNPPP
N#01  fruit()	PTOPNPPP
N#01  meat()	WMLPPPPP
N#01size  food2	VLOPPPPP
N#02  #02	TPPPPPLP
N#02  cured()	UMOPOPPP
N#02  dish()	OVKPOPPP
N#02  dish(-	OSNPQPPP
N#02  meat(-	PULPPPPP
N#02  nut()	UOLPQPPP
N#02  snack()	NUNPPPPP
N#02  sweet(-	OXKPPOPP
N#02  vegetable()	ONSPPPPP
N#02 colon #01	TPPPSKOP
N#03  dish()	OLVPOPPP
N#03  fruit()	LXMPPPPP
N#03  nut()	OULPOPPP
N#03  spice(-	PLUPPPPP
N#03 with sauce(-	PTMPPPPP
N#04  chatter	QKRPRPPP
N#exact  #exact	UPPPPPLP
N#exact  #w2	PTPPPLPP
N#exact  bread()	MZKPOPPP
N#exact  detail	QOTPOOOO
N#exact  dish(-	OVNPOPPP
N#exact  food1	LUPPPPPP
N#exact  food2	OQTPNPPP
N#exact  fruit(-	PVLPPPPP
N#exact  measure	PORONSPO
N#exact  sandwich(-	OVMPOPPP
N#exact  sugar()	XMKPPPPP
N#exact  sweet()	TRJPQPPP
N#exact  yogurt()	PIWPPPPP
N#exact colon vegetable()	PVKPPPPP
N#exact comma #unit	PPPPPULP
N#exact comma detail	PUMPOPPP
N#unit  a	VPPPPJPP
N#unit  alcohol()	MZKPPPPP
N#unit  bread()	NRTONPOO
N#unit  cafe()	OLUPPPPP
N#unit  chatter	LVOPPPPP
N#unit  cured()	PSMPPPPP
N#unit  fish(-	OWKPPPPP
N#unit  measure	RWPPOKMP
N#unit  meat()	PUKPQPPP
N#unit  other()	PUKPPPPP
N#unit  powder(-	OLWPOPPP
N#unit  sauce(-	PPTOOPPP
N#unit  spice()	NTLPSPPP
N#unit  sugar()	OKVPPPPP
N#unit  yogurt()	PVJPPPPP
N#unit comma detail	UOMPOPPP
N#unit comma energy	PPPPPTMP
N#unit comma unknown2	VOLPPPPP
N#w0  egg()	PNRPPPPP
N#w0  grain()	TMIOWPPP
N#w0  sweet()	LZKPOPPP
N#w0 stop #w0	OPPPPNUO
N#w0 with unknown3	UNOPPPPP
N#w1  chatter	XJOPOPPP
N#w1  energy	PPPPTQNN
N#w1  food3	KPUPPPPP
N#w1  measure	MPOPPOUP
N#w1  sweet(-	LUOPOPPP
N#w1  unknown3	WJOPPPPP
N#w1  vegetable()	NMUPPPPP
N#w1size  snack()	RNPPPPPP
N#w2  fruit()	LVOPPPPP
N#w2  sugar()	VJPPPPPP
N#w2  unknown3	RMNPTPPP
N#w3  #w4	UOOOPOOP
N#x2  detail	ONTPPPPP
N^  #exact	PNPPPSOP
N^  alcohol(-	JUOTPOPP
N^  bread()	JXPPOOPP
N^  cured()	MTPPPPPP
N^  drink(-	KYOPPNPP
N^  food2	PTOPOOPP
N^  food3	OUOPONPP
N^  fruit()	TMPPPPPP
N^  nut()	TMPPPPPP
N^  sandwich()	MTPPPOPP
N^  sandwich(-	OTOPONPP
N^  sauce(-	KVOPPOPP
N^  seller	PTPPONPP
N^  snack()	KUPPPPPP
N^  soup()	KVPPPPPP
N^ with a	UPPPPLPP
Na  alcohol()	LVOPPPPP
Na  alcohol(-	LWNPPPPP
Na  bread()	QMUOOPPP
Na  bread(-	OMUPPPPP
Na  cafe()	QTNPNPPP
Na  food3	LPUPQPPP
Na  fruit()	LUQPOPPP
Na  fruit(-	QJUPPPPP
Na  grain()	VKNPPPPP
Na  grain(-	TISPPPPP
Na  meat()	SRKPPPPP
Na  meat(-	SPMPPPPP
Na  sandwich(-	NNVPNPPP
Na  sauce()	WJPPPPPP
Na  seller	KVPPPOPP
Na  snack()	TITPPPPP
Na  sweet(-	PUPONOOO
Nalcohol()  #02size	PPPPPTLP
Nalcohol()  alcohol()	PLZPKPPP
Nalcohol()  detail	WOKPPPPP
Nalcohol()  drink()	PKQPTPPP
Nalcohol()  fish(-	PNKPWPPP
Nalcohol()  fruit()	PMVPMPPP
Nalcohol()  snack(-	PWOPJPPP
Nalcohol()  sweet()	OMVPOPPP
Nalcohol() comma #w0	TPPPPMOP
Nalcohol() comma alcohol()	OLWPNPPP
Nalcohol() with alcohol()	RKWPNPPP
Nalcohol() with detail	PLUPOPPP
Nalcohol() with drink()	PKYPMPPP
Nalcohol() with drink(-	PIXPOPPP
Nalcohol() with food2	VOMPNPPP
Nalcohol(-  alcohol--	OONPUPPP
Nalcohol(- and alcohol-)	ONRPSPPP
Nalcohol-)  #02	UPPPOPLP
Nalcohol-)  alcohol()	PMXPLPPP
Nalcohol-)  detail	TNMPRPPP
Nalcohol-)  drink()	POLPVPPP
Nalcohol-)  figure	KPPPUPPP
Nalcohol-)  fruit()	PHUPSPPP
Nalcohol-)  sauce()	POMPTPPP
Nalcohol-) with alcohol()	PGZPOPPP
Nalcohol-) with fruit()	PIWPPPPP
Nasize  detail	SKSPPPPP
Nasize  dish(-	MTPPPPPP
Nasize  food2	UMOPPPPP
Naunit  #05	NSPPPPPP
Naunit  alcohol()	KYLPPPPP
Naunit  chatter	UNOPOPPP
Naunit  detail	TQNPOPPP
Naunit  dish(-	MWLPPPPP
Naunit  food2	TQMPOPPP
Naunit  grain()	PWJPPPPP
Naunit  nut(-	PLUPPPPP
Naunit  snack()	MXNOOPPP
Naunit  spice()	UMOPOPPP
Naunit  sweet(-	KWOPPPPP
Naunit  vegetable()	TKRPPPPP
Naunit with bean()	NMUPPPPP
Nbean()  #02	PPPPPUKP
Nbean()  #exact	PPPPPLUP
Nbean()  dish()	PLMPWPPP
Nbean()  dish(-	PJNPXPPP
Nbean()  grain()	PTRPKPPP
Nbean()  grain(-	PUMPNPPP
Nbean()  sauce()	PSQPLPPP
Nbean()  sauce(-	PMUPNPPP
Nbean()  soup(-	PTPPMPPP
Nbean()  vegetable(-	PSQPMPPP
Nbean() and detail	VLNPPPPP
Nbean() comma vegetable()	PKRPSPPP
Nbean() with cheese(-	OVLPOPPP
Nbean() with grain()	PVLPOPPP
Nbean() with vegetable(-	PKVPOPPP
Nbean(-  bean-)	QUIPRPPP
Nbean(-  bean--	QONOTOOO
Nbean-)  detail	MRQPOPPP
Nbean-)  grain()	OQTPMPOP
Nbean-)  vegetable(-	PSOPNPPP
Nbean-) colon detail	NPVPNPPP
Nbean-) comma detail	OPUPMPPP
Nbean-) comma food2	NOMPWPPP
Nbean-) comma grain()	PULPPPPP
Nbean-) with bread()	OVMPMPPP
Nbean-) with food2	PPLPTPPP
Nbread()  #0/001	NOOPUPOP
Nbread()  #01	RPPPPIVP
Nbread()  #02	MPPPQLVP
Nbread()  #02size	POPPONUP
Nbread()  #w0	NOOPONWP
Nbread()  bread()	NJLP]PPP
Nbread()  cafe(-	PXMPLPPP
Nbread()  chatter	RPOPOPPP
Nbread()  cheese()	PWNPLPPP
Nbread()  detail	VPNPLPPP
Nbread()  dish(-	PRPPMPPP
Nbread()  egg()	PVOPKPPP
Nbread()  fat()	PWOPIPPP
Nbread()  food2	OMVPNPPP
Nbread()  fruit()	OWOPKPPP
Nbread()  measure	TOOPTQIO
Nbread()  nut(-	PVNPKPPP
Nbread()  sauce()	PTPPLPPP
Nbread()  spice()	ONVPLPPP
Nbread()  unknown3	YQMPJPPP
Nbread()  vegetable()	PVMPMPPP
Nbread() and sauce(-	PTPPLPPP
Nbread() and yogurt()	PSPPNPPP
Nbread() colon #01	OPPPONUP
Nbread() colon #02	OPPPPLUP
Nbread() comma bread()	SOSPJPPP
Nbread() comma cured()	PTMPNPPP
Nbread() comma measure	MPNPXOPO
Nbread() comma sauce()	PSOPNPPP
Nbread() with detail	RUKPOPPP
Nbread() with food2	OSPPOPPP
Nbread() with sugar()	NXLPOPPP
Nbread() with vegetable(-	PMTPPPPP
Nbread(-  bread-)	NROOSPOP
Nbread-)  #01	PPPPPIXP
Nbread-)  #02	OPPPPGZP
Nbread-)  cafe()	SQPPLPPP
Nbread-)  cafe(-	PVLPNPPP
Nbread-)  chatter	VOPPLPPP
Nbread-)  detail	QVMPLPPP
Nbread-)  dish()	PTQPKPPP
Nbread-)  dish(-	PTOPMPPP
Nbread-)  unknown3	KYPPMPPP
Nbread-)  vegetable()	PUNPNPPP
Nbread-) comma chatter	KPVPOPPP
Nbread-) with detail	PQKPTPPP
Nbread-) with fruit()	RKMPVPPP
Nbread-) with sugar()	PULPOPPP
Nbread-) with sweet(-	PTLPPPPP
Nbread--  bread-)	POWPJPPP
Ncafe()  #02	OPPPRVIP
Ncafe()  #05	VPNPNPOP
Ncafe()  #w2	OOVPQNNP
Ncafe()  cafe()	PJNPXPPP
Ncafe()  cafe(-	PKOPVPPP
Ncafe()  detail	NOXSIPPP
Ncafe()  food1	VPOPKPPP
Ncafe()  food2	QNNPTPPP
Ncafe()  fruit()	MSLPTPPP
Ncafe()  measure	NPRPKMXO
Ncafe()  sweet()	OQPPPPPP
Ncafe()  unknown1	VPPPLPPP
Ncafe()  unknown3	TNMROPPP
Ncafe() comma cafe()	PKTPSPPP
Ncafe() comma chatter	TPOPNPPP
Ncafe() comma measure	OPOPNOVO
Ncafe() with detail	NNYPLPPP
Ncafe() with food2	XMNPNPPP
Ncafe() with milk()	NZLPLPPP
Ncafe() with sugar()	NVOPMPPP
Ncafe-)  #02	OPSPTPJP
Ncafe-)  #03	UPPPOPMP
Ncafe-)  #04	MPVPNPOP
Ncafe-)  #exact	UPPPOPNO
Ncafe-)  #unit	OPWPPLPO
Ncafe-)  #w0	UPNPPQLP
Ncafe-)  bread()	PUOPMPPP
Ncafe-)  cafe()	PJQPUPPP
Ncafe-)  cafe(-	PJOPWPPP
Ncafe-)  chatter	SORPLPPP
Ncafe-)  detail	IM^PMPPP
Ncafe-)  energy	PPPPMOTP
Ncafe-)  food3	QPPPOPPP
Ncafe-)  fruit()	OUPPLPPP
Ncafe-)  measure	QPQPKOVP
Ncafe-)  seller	WNOPMPPP
Ncafe-)  sweet(-	PLWPMPPP
Ncafe-)  unknown1	SPSPKPPP
Ncafe-)  unknown3	RNRPNPPP
Ncafe-) and a	XPPPPHPP
Ncafe-) comma cafe(-	PIXPOPPP
Ncafe-) comma detail	MNJP[PPP
Ncafe-) comma unknown1	VPPPKPPP
Ncafe-) with drink()	PNTPNPPP
Ncafe-) with fruit()	OLVPOPPP
Ncafe-) with milk()	PLUPOPPP
Ncafe-) with milk(-	PNTPNPPP
Ncafe-) with sauce()	PMTPPPPP
Ncafe-) with sauce(-	OWNPLPPP
Ncafe-) with unknown3	UNNPPPPP
Ncafe--  cafe-)	OOMPTPPP
Ncafe-- with cafe--	OONOVOPO
Ncereal()  cafe()	OKOPWPPP
Ncereal()  chatter	VOSPHPPP
Ncereal()  fruit()	PTQPLPPP
Ncereal()  sweet(-	PLMPVPPP
Ncereal() and sugar()	PNPPRPPP
Ncereal() comma cereal(-	PJVPPPPP
Ncereal() comma detail	UOQPKPPP
Ncereal() with food3	NVLPPPPP
Ncereal() with fruit()	PULPOPPP
Ncereal() with milk()	OVLPPPPP
Ncereal() with milk(-	PTMPPPPP
Ncereal() with yogurt(-	PTMPOPPP
Ncereal-)  #unit	PPPPPJVP
Ncereal-)  milk(-	PUNPMPPP
Ncereal-) with milk(-	PVKPOPPP
Nchatter  #exact	MOOOOUPP
Nchatter  #unit	NNOOPTOR
Nchatter  #w1size	NOPPPVNP
Nchatter  #w4	QOOOPPTO
Nchatter  #w5	WNPOPNOO
Nchatter  bean()	QNSOQPPP
Nchatter  bean(-	NPUOPOPP
Nchatter  cafe(-	KTMOUPPP
Nchatter  chatter	NONPZOOO
Nchatter  cheese()	JTPPRPPP
Nchatter  detail	ONONZOOO
Nchatter  dish()	OTOPPOPP
Nchatter  drink()	RMROPPPP
Nchatter  egg()	PNRORPPP
Nchatter  energy	NOOOPRRP
Nchatter  fat()	QLPOTPPP
Nchatter  food1	UMOOSOOO
Nchatter  grain()	KSSOPOQO
Nchatter  milk()	SNTOLPPP
Nchatter  other()	PNVPLPPP
Nchatter  potato()	NNQNVQPP
Nchatter  potato(-	THSPRPPP
Nchatter  sandwich(-	QNTOOOPP
Nchatter  sauce()	RONQPPPP
Nchatter  sauce(-	SJROSPPP
Nchatter  seller	XNOOOOOO
Nchatter  soup()	KUMRPPPP
Nchatter  spice()	MOPPTPPP
Nchatter  sugar()	UPJRPPPP
Nchatter  unknown2	PMROUOOO
Nchatter  vegetable(-	LSPPROPP
Nchatter comma #01	OPPPPMUP
Nchatter comma #02	SOPPPMRP
Nchatter comma #unit	OOPPPPTO
Nchatter comma chatter	VOOOOOOO
Nchatter comma detail	PPLRSPPP
Nchatter comma fish()	KUPPPPPP
Nchatter comma food3	JURPOPPP
Nchatter comma grain()	LUPOOSOO
Nchatter comma sauce()	OLVPPPPP
Nchatter stop food3	YNLOOPOP
Nchatter stop sweet()	RJPPTPPP
Nchatter with bread()	LOVPOPPP
Nchatter with cafe()	RSKPPPPP
Nchatter with cereal()	PSMPPPPP
Nchatter with cured()	PMTPPPPP
Nchatter with dish()	NUMPPPPP
Nchatter with fat()	ONOPUPPP
Nchatter with fat(-	OSNPPPPP
Nchatter with food2	NSSONPOP
Nchatter with meat(-	ONMPWPPP
Nchatter with potato(-	PJVPPPPP
Nchatter with sauce()	NQNPTPPP
Nchatter with sauce(-	PMTPQPPP
Nchatter with soup(-	OVKPPPPP
Nchatter with sweet()	POUONPPP
Nchatter with unknown3	QMTOOPPP
Ncheese()  #01	PPPPONSP
Ncheese()  #exact	OPPPONUO
Ncheese()  #w0	QPNPONRR
Ncheese()  bread(-	PMQPRPPP
Ncheese()  cafe()	PTOPMPPP
Ncheese()  detail	PNNPTPPP
Ncheese()  dish()	PJOPXPPP
Ncheese()  egg(-	PKOPVPPP
Ncheese()  food3	NOKPXPPP
Ncheese()  fruit()	PULPPPPP
Ncheese()  sauce()	PPWPIPPP
Ncheese()  sauce(-	PRSPKPPP
Ncheese() and vegetable(-	PLPPTPPP
Ncheese() comma #w0	OPPPPPKW
Ncheese() comma chatter	MPUPNPPP
Ncheese() comma cheese()	PMUPMPPP
Ncheese() comma detail	NNVPNPPP
Ncheese() comma vegetable()	PRKPTPPP
Ncheese() with a	JPPPTRPP
Ncheese(-  cheese-)	POKPYPPP
Ncheese-)  chatter	TPPPMPPP
Ncheese-)  cheese(-	PJRPUPPP
Ncheese-)  fruit()	PTPPLPPP
Ncheese-)  vegetable()	PVPPKPPP
Ncheese-) with fruit()	PRNPPPPP
Ncured()  #02	PPPPONSP
Ncured()  #exact	PPPPPKVO
Ncured()  bread(-	PKPPVPPP
Ncured()  detail	KVPPOPPP
Ncured()  dish()	PJOPWPPP
Ncured()  fat()	PPSPMPPP
Ncured()  food2	PRRPLPPP
Ncured()  food3	ORUPIPPP
Ncured() with a	KPPPPVPP
Ncured() with fruit()	PULPPPPP
Ncured() with measure	MPUPOPPP
Ncured(-  cured-)	ONOPUPPP
Ncured-)  vegetable()	PWMPLPPP
Ncured-) comma detail	PPUPKPPP
Ncured-) comma unknown2	KPVPPPPP
Ncured-) with a	QPPPSLPP
Ndetail  #05	NOOPOPPU
Ndetail  #w0	MOUPPPQM
Ndetail  a	NOPPQPSP
Ndetail  aunit	OOPPPNUP
Ndetail  bean()	NRIPWPPP
Ndetail  bread()	QTPOMPPP
Ndetail  cafe(-	PNQPQPPP
Ndetail  detail	IQMQZPOO
Ndetail  dish()	MSQPPPPP
Ndetail  drink()	ZMMPMPPP
Ndetail  drink(-	PLOPUPPP
Ndetail  egg()	LUPNQPPP
Ndetail  fish()	SPIOVPPP
Ndetail  fish(-	OVKPROPP
Ndetail  food1	NONPVPPP
Ndetail  food2	IUJO[POP
Ndetail  food3	ISLOZPOP
Ndetail  fruit()	LMLP\\PPP
Ndetail  grain()	NKSOTQPP
Ndetail  meat()	RPHOXPPP
Ndetail  meat(-	OTIPUPPP
Ndetail  milk()	NWMOOPPP
Ndetail  nut()	QPGPXPPP
Ndetail  sauce()	MTNNSPPP
Ndetail  sauce(-	SNJOVPPP
Ndetail  snack()	OMLPXPPP
Ndetail  snack(-	PNLPWPPP
Ndetail  soup()	KTSPNPPP
Ndetail  sweet()	GYNPRPPP
Ndetail  sweet(-	PQMPRPPP
Ndetail  unknown3	LNPOWPPP
Ndetail  vegetable()	MOEOaPOP
Ndetail  vegetable(-	OIMP[PPP
Ndetail  yogurt(-	TMOPQPPP
Ndetail and chatter	KPSPRPPP
Ndetail and detail	MMNOXPPP
Ndetail colon detail	OPIPYPPP
Ndetail colon dish(-	TLQPPPPP
Ndetail comma #exact	LPPPPPXM
Ndetail comma chatter	MOOPUPPP
Ndetail comma detail	OOLPWOOO
Ndetail comma food2	PONPTPPP
Ndetail comma measure	LPQPWNON
Ndetail comma sweet()	WJPPPPPP
Ndetail comma vegetable()	PUJPRPPP
Ndetail stop #exact	PPPPPNUO
Ndetail stop detail	PNLPVPPP
Ndetail stop milk()	PKPPUPPP
Ndetail with cheese()	PQLPTPPP
Ndetail with detail	SNMPTPPP
Ndetail with fat()	OQKPWPPP
Ndetail with fat(-	PKVPPPPP
Ndetail with food3	NOUPOPPP
Ndetail with grain(-	PMTPPPPP
Ndetail with milk()	NOUPNPPP
Ndetail with nut()	ONSPOPPP
Ndetail with spice()	NOSPPPPP
Ndetail with unknown3	KOXPPPPP
Ndetail with yogurt()	PKVPOPPP
Ndish()  #02	NPPPRKUP
Ndish()  #03	OPPPMLXP
Ndish()  #05	UPPPMPNP
Ndish()  #exact	RPPPOLSP
Ndish()  #unit	TPPPOKQQ
Ndish()  #w0	QPVPNLOQ
Ndish()  #w1	KPPPOOWP
Ndish()  #w2	OOOPLSTP
Ndish()  bean(-	PLWPMPPP
Ndish()  cafe()	PWPPIPPP
Ndish()  cafe(-	PTPPLPPP
Ndish()  chatter	VOQPKPPP
Ndish()  cheese()	PLVPNPPP
Ndish()  cured()	PSSPJPPP
Ndish()  detail	YUMRDPPP
Ndish()  dish()	URRPHPPP
Ndish()  egg()	PTSPIPPP
Ndish()  fish()	NLZPLPPP
Ndish()  food2	TRPPKPPP
Ndish()  fruit()	PVPPJPPP
Ndish()  grain()	SRTPHPPP
Ndish()  measure	UPOPHPTO
Ndish()  meat()	PRTPJPPP
Ndish()  sauce(-	PUOPKPPP
Ndish()  snack(-	PMUPOPPP
Ndish()  soup()	O]OPFPPP
Ndish()  spice()	PWMPMPPP
Ndish()  unknown2	WPOPKPPP
Ndish()  unknown3	ZOPQGPPP
Ndish()  vegetable()	QTRPIPPP
Ndish()  yogurt()	PVPPJPPP
Ndish() and detail	MXOPLPPP
Ndish() and dish()	PTPPLPPP
Ndish() and grain()	PTPPLPPP
Ndish() and soup(-	PVOPLPPP
Ndish() and vegetable()	QSOPMPPP
Ndish() colon detail	WPKPNPPP
Ndish() colon food3	OOUPMPPP
Ndish() comma chatter	TPNPOPPP
Ndish() comma dish(-	VOKPPPPP
Ndish() comma food1	XONPKPPP
Ndish() comma food3	WOKPNPPP
Ndish() comma unknown1	JPPPWPPP
Ndish() comma unknown3	TITPPPPP
Ndish() with a	KPPPOVPP
Ndish() with bean()	OKTPRPPP
Ndish() with chatter	WONPMPPP
Ndish() with dish()	UNOPNPPP
Ndish() with dish(-	PIVPQPPP
Ndish() with fish()	OKXPNPPP
Ndish() with fish(-	POSPOPPP
Ndish() with fruit()	VOLPPPPP
Ndish() with meat()	OKTPRPPP
Ndish() with nut()	PHXPPPPP
Ndish() with nut(-	PUKPPPPP
Ndish() with sweet()	OKVPPPPP
Ndish() with unknown3	KUQPOPPP
Ndish() with vegetable(-	PLUPPPPP
Ndish(-  dish--	TMMOVOOO
Ndish(- with dish-)	NJOPZPPP
Ndish(- with dish--	OPKOZOOO
Ndish-)  #02	NPPPNSSP
Ndish-)  #03	TPPPNMQP
Ndish-)  #04	TPPPMPPP
Ndish-)  #w0	POTPNLNS
Ndish-)  bean(-	PVLPOPPP
Ndish-)  cafe()	PSPPMPPP
Ndish-)  chatter	VSOPIPOP
Ndish-)  cheese()	PPVPKPPP
Ndish-)  detail	VNQRKPOP
Ndish-)  dish()	TNMPQPPP
Ndish-)  dish(-	SNUPJPPP
Ndish-)  drink()	PUOPMPPP
Ndish-)  figure	UOPPMPPP
Ndish-)  fish()	PLVPOPPP
Ndish-)  fish(-	PKUPPPPP
Ndish-)  food2	YORPGPPP
Ndish-)  food3	VSRPFPPP
Ndish-)  fruit()	RULPMPPP
Ndish-)  meat()	ONUPNPPP
Ndish-)  potato()	PUOPLPPP
Ndish-)  sandwich()	OLPPUPPP
Ndish-)  sauce()	QTSPHPPP
Ndish-)  soup()	PLNPWPPP
Ndish-)  sweet()	ONVPMPPP
Ndish-)  unknown1	[OLPKPPP
Ndish-)  unknown2	[OOPHPPP
Ndish-)  unknown3	]LPPHPPP
Ndish-)  vegetable()	QQRPLPPP
Ndish-) and a	MPPPPTPP
Ndish-) and detail	RVNPKPPP
Ndish-) colon #02	NPOPPVNP
Ndish-) colon detail	MN\\PKPPP
Ndish-) colon food3	PPTPNPPP
Ndish-) colon measure	VPPPNMOP
Ndish-) comma #02	NPPPPUNP
Ndish-) comma a	OPPPOLVP
Ndish-) comma chatter	[OLPKPPP
Ndish-) comma cheese()	PPMPTPPP
Ndish-) comma detail	QORPOPPP
Ndish-) comma dish(-	PMUPNPPP
Ndish-) comma food2	UPQPKPPP
Ndish-) comma grain(-	PORPPPPP
Ndish-) comma sandwich(-	PTNPOPPP
Ndish-) comma sauce()	WLOPNPPP
Ndish-) comma sweet()	PWMPMPPP
Ndish-) comma unknown2	VPLPOPPP
Ndish-) comma vegetable(-	PLTPPPPP
Ndish-) line grain()	PLTPPPPP
Ndish-) with #unit	NPPPPUOP
Ndish-) with bean()	PKTPQPPP
Ndish-) with chatter	WNLPPPPP
Ndish-) with dish(-	RSMPNPPP
Ndish-) with fish()	PJSPSPPP
Ndish-) with fish(-	PLTPQPPP
Ndish-) with food2	MUTPLOPP
Ndish-) with fruit()	SKRPPPPP
Ndish-) with meat()	OOVPMPPP
Ndish-) with nut()	PROPOPPP
Ndish-) with nut(-	PJVPPPPP
Ndish-) with soup()	PLUPPPPP
Ndish--  dish--	PVNPMPPP
Ndish-- with dish--	OSRPNOPP
Ndrink()  cheese()	PTPPLPPP
Ndrink()  detail	QLOPTPPP
Ndrink()  drink(-	PKNPVPPP
Ndrink()  food1	OPVPLPPP
Ndrink()  food2	NOMPWPPP
Ndrink()  fruit()	PJVPPPPP
Ndrink()  meat()	PKOPVPPP
Ndrink()  nut()	PNVPLPPP
Ndrink()  snack()	PLPPTPPP
Ndrink()  sweet()	PPUPKPPP
Ndrink()  unknown3	LNRPTPPP
Ndrink() and a	UPPPPKPP
Ndrink-)  drink()	PKQPTPPP
Ndrink-)  food2	NOLPVPPP
Ndrink-)  fruit()	PKTPRPPP
Ndrink-)  sweet()	OSSPLPPP
Ndrink-)  vegetable()	SLTPMPPP
Ndrink-) and a	TPPPPLPP
Ndrink-) comma drink()	PMUPNPPP
Ndrink-) comma unknown2	VPKPOPPP
Ndrink-) with fruit()	PMTPPPPP
Negg()  #01	OPPPPKVP
Negg()  #exact	SPPPPUHP
Negg()  #w0	OPPPUQLP
Negg()  bread()	PLOPVPPP
Negg()  cafe(-	PWOPJPPP
Negg()  detail	MMTPSPPP
Negg()  food3	NSQPMPPP
Negg()  meat()	SQUPGPPP
Negg()  sauce()	PONPSPPP
Negg()  vegetable(-	PSPPNPPP
Negg() with cured()	PTMPPPPP
Negg(-  egg-)	RNNPSPPP
Negg-)  #unit	PPPPPSNP
Negg-)  bread()	PSNPOPPP
Negg-)  detail	URLPNPPP
Negg-)  food3	VNOPNPPP
Negg-)  sauce()	PTOPMPPP
Negg-) and detail	QLQPSPPP
Negg-) comma chatter	WPLPNPPP
Negg-) with cheese()	PSMPPPPP
Negg-) with sauce(-	POKPVPPP
Nenergy  #exact	TPPPPLPP
Nenergy  aunit	TPPPPOMP
Nenergy  dish(-	VKPPPPPP
Nenergy  sweet()	NSMPRPPP
Nenergy  unknown3	VKPPPPPP
Nenergy line food3	UNNPOPPP
Nfat()  food2	SRTPHPPP
Nfat()  measure	NPPPSTLP
Nfat()  sugar(-	PVNPLPPP
Nfat() comma detail	PPVPKPPP
Nfat-)  fish()	PONPSPPP
Nfigure  chatter	LPQOUPPP
Nfigure  figure	KVPPPPPP
Nfigure  food3	YLMOOOPP
Nfigure  measure	IPUPORRP
Nfish()  #exact	OPPPOLWO
Nfish()  #w2	OOOPUONP
Nfish()  bean()	OUQPJPPP
Nfish()  detail	TPSNKPPP
Nfish()  dish()	PLKPYPPP
Nfish()  dish(-	PJOPVPPP
Nfish()  egg()	PUNPNPPP
Nfish()  fish()	OOWPKPPP
Nfish()  grain()	PVPPJPPP
Nfish()  measure	OOOPXNMP
Nfish()  meat()	OPTPMPPP
Nfish()  potato()	PULPNPPP
Nfish()  sauce()	POMPTPPP
Nfish()  snack()	PMPPTPPP
Nfish()  soup()	PRJPUPPP
Nfish()  unknown2	LPPPUPPP
Nfish()  unknown3	LPQPUPPP
Nfish() and sauce(-	PKPPVPPP
Nfish() and vegetable()	PKQPUPPP
Nfish() comma detail	KPWPNPPP
Nfish() comma unknown2	LPTPPPPP
Nfish() comma vegetable()	PTOPNPPP
Nfish() with fruit()	OPNPUPPP
Nfish() with grain(-	PMNPUPPP
Nfish() with spice()	POLPVPPP
Nfish() with unknown3	LOVPPPPP
Nfish() with vegetable()	OVMPOPPP
Nfish(-  fish-)	OLRPTPPP
Nfish-)  detail	WQLPLPPP
Nfish-)  dish(-	PVLPNPPP
Nfish-)  grain()	PROPOPPP
Nfish-)  potato()	PWOPKPPP
Nfish-)  sandwich(-	PNPPSPPP
Nfish-)  unknown2	UPPPLPPP
Nfish-)  vegetable()	PXNPJPPP
Nfish-)  vegetable(-	PTOPNPPP
Nfish-) comma snack()	PJVPPPPP
Nfish-) with a	MPPPPSPP
Nfish-- with fish-)	ONKPXPPP
Nfood1  #02	UOPPPNOP
Nfood1  a	LPPPTQPP
Nfood1  chatter	LNOOXPPP
Nfood1  cheese()	QPJOVPPP
Nfood1  detail	OMMPXPPP
Nfood1  fruit()	MSKPUPPP
Nfood1  measure	TOOPQKRP
Nfood1  unknown2	KPOPWPPP
Nfood1  unknown3	KROPUPPP
Nfood1  vegetable()	VJOPRPPP
Nfood1 comma detail	MSOTMPPP
Nfood2  #exact	QPPPOMUO
Nfood2  #unit	RPOPQLTN
Nfood2  alcohol(-	TJPPSPPP
Nfood2  bread(-	PSOPNPPP
Nfood2  cured(-	OSMPRPPP
Nfood2  detail	SNOQPPPP
Nfood2  food1	OOOPUPPP
Nfood2  food2	MOMOXPPP
Nfood2  food3	NPMOVPPP
Nfood2  fruit()	PMQPQPPP
Nfood2  measure	PQNPXLNO
Nfood2  meat()	LPRPRPPP
Nfood2  milk()	PNLPVPPP
Nfood2  sauce()	PTUPGPPP
Nfood2  sweet()	MRNPTPPP
Nfood2  sweet(-	PLQPSPPP
Nfood2  unknown1	LPPPUPPP
Nfood2  unknown2	MOOPVPPP
Nfood2  unknown3	IRRPTPPP
Nfood2  vegetable()	MTOPPPPP
Nfood2 and detail	MMRPUPPP
Nfood2 and drink()	PLOPUPPP
Nfood2 and vegetable()	PLPPTPPP
Nfood2 colon food2	QOKPVPPP
Nfood2 comma #02	SPPPPJSP
Nfood2 comma #unit	PPPPPPUK
Nfood2 comma food1	IPRPVPPP
Nfood2 comma food2	RNMPTPPP
Nfood2 comma food3	NNOPVPPP
Nfood2 comma vegetable()	PKPPUPPP
Nfood2 with bread()	OMNPVPPP
Nfood2 with detail	NVOPMPPP
Nfood2 with food2	PONPUPPP
Nfood2 with food3	MPUPOPPP
Nfood2 with unknown2	LORPSPPP
Nfood3  #01	QPPPRTIP
Nfood3  #02	OPRPTNMP
Nfood3  #03	TPPPPONP
Nfood3  #05	PPOPSPNP
Nfood3  #unit	TORPOJRO
Nfood3  #w2	OOPPUNOP
Nfood3  cafe()	OLTPRPPP
Nfood3  cafe(-	PIPPWPPP
Nfood3  cured()	RKORQPPP
Nfood3  detail	QMMPVPPP
Nfood3  dish()	ULMPRPPP
Nfood3  dish(-	NNSPRPPP
Nfood3  egg()	NSLPSPPP
Nfood3  fat()	PTQPKPPP
Nfood3  food2	QMLOXPPP
Nfood3  food3	ONKOZPOO
Nfood3  fruit()	TOJPSPPP
Nfood3  measure	POQPUQKO
Nfood3  nut()	PMYPIPPP
Nfood3  potato()	PQLPSPPP
Nfood3  unknown3	JLOP]PPP
Nfood3  vegetable()	ORRPLPPP
Nfood3 colon #01	OPPPULOP
Nfood3 colon food3	OOKPXPPP
Nfood3 comma fruit()	PKRPSPPP
Nfood3 with drink(-	PKVPPPPP
Nfood3 with fruit()	PKVPPPPP
Nfruit()  #01size	PPPPONTP
Nfruit()  #02	TPPPMOQP
Nfruit()  #03	NPPPNUPP
Nfruit()  #04	RPPPKQSP
Nfruit()  #exact	KPPPNVUM
Nfruit()  #unit	RPPPOTLO
Nfruit()  alcohol()	SKMPVPPP
Nfruit()  alcohol(-	PLPPUPPP
Nfruit()  bread()	PJOPVPPP
Nfruit()  cheese(-	PUPPLPPP
Nfruit()  detail	XPKPNPPP
Nfruit()  dish()	PKPPVPPP
Nfruit()  drink()	PJKP[PPP
Nfruit()  drink(-	PNMPUPPP
Nfruit()  energy	PPPPORKS
Nfruit()  figure	VOPPLPPP
Nfruit()  food1	XOOPKOPP
Nfruit()  food2	NPNPUPPP
Nfruit()  food3	PSLPRPPP
Nfruit()  fruit()	ONQPRPPP
Nfruit()  measure	OPQPSQLP
Nfruit()  nut(-	PVMPMPPP
Nfruit()  sauce()	PMFP\\PPP
Nfruit()  sauce(-	PRTOKPPP
Nfruit()  shake(-	PLPPTPPP
Nfruit()  snack()	PVPPKPPP
Nfruit()  snack(-	PVLPNPPP
Nfruit()  sugar()	QNLPUPPP
Nfruit()  sugar(-	PUOPMPPP
Nfruit()  sweet()	NNJPYPPP
Nfruit()  sweet(-	OMQPSPPP
Nfruit()  unknown3	OOMPVPPP
Nfruit()  yogurt()	PUNPNPPP
Nfruit() and chatter	UPOPMPPP
Nfruit() and fruit()	RLPPSPPP
Nfruit() and spice()	QMMPUPPP
Nfruit() and unknown3	UNOPOPPP
Nfruit() colon #01	NPPPOMWP
Nfruit() colon #exact	PPPPPPTL
Nfruit() colon food3	OPJPXPPP
Nfruit() comma #unit	PPPPPOMT
Nfruit() comma aunit	QPOPPNOS
Nfruit() comma chatter	[PJPLPPP
Nfruit() comma detail	VORPIPPP
Nfruit() comma energy	PPPPPVKP
Nfruit() comma food1	YOOPJPPP
Nfruit() comma food2	TQSPIPPP
Nfruit() comma food3	NONPUPPP
Nfruit() comma fruit()	UQLPNPPP
Nfruit() comma measure	QOMPOQVM
Nfruit() comma unknown2	WPJPOPPP
Nfruit() comma unknown3	TISPPPPP
Nfruit() with food2	OUMPOPPP
Nfruit() with fruit()	VPKPOPPP
Nfruit(-  fruit-)	ONNPWPPP
Nfruit-)  drink(-	PVOPKPPP
Nfruit-)  fruit()	PIUPRPPP
Nfruit-) comma detail	NPUPMPPP
Nfruit-) comma unknown2	LPTPPPPP
Nfruit-) with drink()	OOUPMPPP
Nfruit-) with sugar()	OQJPVPPP
Ngrain()  #exact	RPPPOMNU
Ngrain()  #w0	OPRPRKVL
Ngrain()  alcohol()	OOKPVPPP
Ngrain()  bean()	PUPPJPPP
Ngrain()  bread()	POKPWPPP
Ngrain()  chatter	WORPIPPP
Ngrain()  detail	RSSPIPPP
Ngrain()  dish(-	RVLPLPPP
Ngrain()  food1	UPQPJPPP
Ngrain()  fruit()	PNUPNPPP
Ngrain()  grain()	POIPYQOP
Ngrain()  measure	NPPPSNOQ
Ngrain()  milk()	PLMPWPPP
Ngrain()  nut()	NTPPNPPP
Ngrain()  sauce()	PXUPDPPP
Ngrain()  sauce(-	PUOPMPPP
Ngrain()  soup()	OOTPMPPP
Ngrain()  soup(-	PTPPLPPP
Ngrain()  unknown2	WONPMPPP
Ngrain()  unknown3	PSOPOPPP
Ngrain()  vegetable()	OXPPIPPP
Ngrain() and food2	ORSPLPPP
Ngrain() and vegetable(-	PSPPNPPP
Ngrain() comma detail	ROSPLPPP
Ngrain() comma sauce()	PUKPPPPP
Ngrain() stop measure	PPNPPOLW
Ngrain() with a	UPPPOLPP
Ngrain() with fish()	PVKPPPPP
Ngrain() with fruit()	PKPPTPPP
Ngrain() with grain()	PLUPOPPP
Ngrain() with vegetable(-	PMUPOPPP
Ngrain(-  grain-)	PPJOWROO
Ngrain-)  #01	PPPPPKUP
Ngrain-)  #unit	PPPPPLWN
Ngrain-)  #w1	MPPPPPSP
Ngrain-)  cured()	PMMPVPPP
Ngrain-)  detail	NXOPMPPP
Ngrain-)  meat()	PVKPOPPP
Ngrain-) and meat()	PTQPLPPP
Ngrain-) comma #unit	PPPPPPJV
Ngrain-) with sauce(-	PMMPWPPP
Ngrain-) with vegetable()	POKPVPPP
Nmeasure  #03	NPOPVPMP
Nmeasure  #w1	TPPPPNNP
Nmeasure  bread()	LTORPPPP
Nmeasure  cafe()	RJTPQPPP
Nmeasure  cereal()	PPLPTPPP
Nmeasure  cured()	OMTPPPPP
Nmeasure  dish(-	OLUPPPPP
Nmeasure  drink()	PRNPPPPP
Nmeasure  energy	NPPPPOTP
Nmeasure  fish()	QQLPRPPP
Nmeasure  food2	LQUOPPPP
Nmeasure  food3	KXNPOPPP
Nmeasure  fruit()	QMOPSPPP
Nmeasure  grain()	MMPOORSS
Nmeasure  measure	POOONNST
Nmeasure  potato()	RLORRPPP
Nmeasure  snack()	QRSPJPPP
Nmeasure  snack(-	PSSPKPPP
Nmeasure  spice()	PSTPIPPP
Nmeasure  sweet()	RNSPNPPP
Nmeasure  unknown3	MOMPXPPP
Nmeasure comma detail	PPJPVPPP
Nmeasure comma snack()	NVMPOPPP
Nmeasure with cheese()	PKVPPPPP
Nmeat()  #05	NPPPNPTP
Nmeat()  #unit	PPPPPORP
Nmeat()  bean(-	PIPPWPPP
Nmeat()  bread()	PMLPXPPP
Nmeat()  bread(-	PUMPOPPP
Nmeat()  cafe(-	PUMPNPPP
Nmeat()  dish()	RMIPYPPP
Nmeat()  grain()	PUQPLPPP
Nmeat()  grain(-	PXQPHPPP
Nmeat()  meat()	PNNPTPPP
Nmeat()  potato()	PWPPJPPP
Nmeat()  soup()	PKLPYPPP
Nmeat()  unknown2	KPOPVPPP
Nmeat()  unknown3	LPUPPPPP
Nmeat()  vegetable()	POSPNPPP
Nmeat() and chatter	VPKPPPPP
Nmeat() and cheese()	PLPPUPPP
Nmeat() and dish(-	PKQPTPPP
Nmeat() and food2	MNQPVPPP
Nmeat() and food3	OPRPOPPP
Nmeat() and grain()	POPPQPPP
Nmeat() and meat()	PNKPVPPP
Nmeat() and other()	POMPTPPP
Nmeat() and potato()	PKPPUPPP
Nmeat() and vegetable()	PNOPTPPP
Nmeat() and vegetable(-	PUOPKPPP
Nmeat() comma chatter	SOLPSPPP
Nmeat() comma detail	OOKQWPPP
Nmeat() comma food3	NPWPKPPP
Nmeat() comma measure	UONPOSNO
Nmeat() comma meat()	QNRPPPPP
Nmeat() comma vegetable()	PKRPTPPP
Nmeat() with food3	NNVPOPPP
Nmeat() with unknown3	TPMPPPPP
Nmeat() with vegetable()	OSLPRPPP
Nmeat-)  #01	PPPPOKWP
Nmeat-)  #02	PPPPOF\\P
Nmeat-)  #exact	OPPPONUO
Nmeat-)  #w0	PPOPNOXL
Nmeat-)  detail	QPXPHPPP
Nmeat-)  dish(-	PJOPWPPP
Nmeat-)  food1	KROPUPPP
Nmeat-)  food2	MOQPUPPP
Nmeat-)  food3	NTOPPPPP
Nmeat-)  meat()	PMLPWPPP
Nmeat-)  sandwich()	PNNPUPPP
Nmeat-)  seller	LPPPUPPP
Nmeat-)  unknown1	UPPPKPPP
Nmeat-)  unknown2	RSOPMPPP
Nmeat-)  vegetable()	PZMPIPPP
Nmeat-)  vegetable(-	PYMPKPPP
Nmeat-) and sauce()	PLPPTPPP
Nmeat-) comma chatter	NOVPNPPP
Nmeat-) comma detail	NOVONPPP
Nmeat-) comma dish(-	PSNPPPPP
Nmeat-) comma unknown1	TPPPMPPP
Nmeat-) with potato()	PULPOPPP
Nmeat-) with vegetable(-	PTLPPPPP
Nmilk()  chatter	UPPPKPPP
Nmilk()  drink()	PPKPUPPP
Nmilk()  fruit()	PUQPJPPP
Nmilk()  sugar()	PRSPLPPP
Nmilk() comma #exact	PPPPPKUP
Nmilk() comma detail	PPSPMPPP
Nmilk(-  milk-)	ORMOUOOO
Nmilk-)  #exact	PPPPPKVP
Nmilk-)  cafe()	PJPPVPPP
Nmilk-)  cafe(-	PMPPTPPP
Nmilk-)  sugar()	PXLPLPPP
Nmilk-) and sugar(-	PUKPPPPP
Nmilk-) colon detail	OOMPUPPP
Nmilk-) comma measure	NPMPVPOP
Nnut()  #03	OPPPOOSP
Nnut()  dish()	PMMPVPPP
Nnut()  dish(-	PMOPTPPP
Nnut()  food1	UPPPLPPP
Nnut()  food2	POLPUPPP
Nnut()  fruit()	ORUPJPPP
Nnut()  sauce()	PPGPYPPP
Nnut()  soup()	PPLPTPPP
Nnut()  spice(-	POUPMPPP
Nnut()  sweet()	ONJPZPPP
Nnut()  vegetable()	PMMPVPPP
Nnut() colon unknown3	NOUPOPPP
Nnut() comma nut(-	PLTPPPPP
Nnut() line fruit()	PMTPPPPP
Nnut(-  nut-)	ROKPVPPP
Nnut-)  cafe(-	PVPPKPPP
Nnut-)  food2	NPMPVPPP
Nnut-)  nut()	PLWPNPPP
Nnut-)  sweet()	POLPUPPP
Nnut-)  sweet(-	PMOPTPPP
Nnut-)  unknown3	LTSPMPPP
Nnut-) comma unknown1	KPPPVPPP
Npotato()  #exact	PPPPPLUP
Npotato()  a	TPPPLPPP
Npotato()  chatter	VOOPKPPP
Npotato()  dish()	PKOPVPPP
Npotato()  energy	PPPPPPLT
Npotato()  food3	PVPPKPPP
Npotato()  sauce()	PVOPKPPP
Npotato()  sauce(-	PUOPMPPP
Npotato()  soup(-	PKPPUPPP
Npotato()  sweet()	PPKPUPPP
Npotato()  vegetable()	OTQPMPPP
Npotato() line dish()	PTLPPPPP
Npotato-)  #01	PPPPPTLP
Npotato-)  #exact	SPPPPRLP
Npotato-)  bean()	PTOPNPPP
Npotato-)  dish(-	PXNPJPPP
Npotato-) comma chatter	LPMPWPPP
Npotato-) comma detail	ROIPVPPP
Npotato-) with sauce()	PROPOPPP
Npowder()  chatter	MPOPTPPP
Npowder()  detail	NMOPVPPP
Nsandwich()  bread()	PMKPXPPP
Nsandwich()  bread(-	PNUPMPPP
Nsandwich()  cafe()	PTPPLPPP
Nsandwich()  cured(-	PLWPMPPP
Nsandwich()  detail	XPOPIPPP
Nsandwich()  measure	SPQPKULP
Nsandwich()  meat()	PRRPMPPP
Nsandwich()  potato(-	PUOPMPOP
Nsandwich()  unknown1	OPTPMPPP
Nsandwich()  unknown3	PNSRMPPP
Nsandwich()  vegetable()	PLSPQPPP
Nsandwich() comma unknown3	SNOPPPPP
Nsandwich() with bean(-	PLUPPPPP
Nsandwich() with bread(-	PPKPUPPP
Nsandwich() with detail	QOMPTPPP
Nsandwich() with food2	OQKPUPPP
Nsandwich() with food3	ONUPNPPP
Nsandwich() with meat()	OKWPOPPP
Nsandwich() with vegetable()	SJSPPPPP
Nsandwich-)  bread()	PLNPVPPP
Nsandwich-)  cafe(-	PUPPLPPP
Nsandwich-)  chatter	NOOPUPPP
Nsandwich-)  cured()	PMXPKPPP
Nsandwich-)  detail	QPSPLPPP
Nsandwich-)  food2	ROMPRPPP
Nsandwich-)  food3	NOWPLPPP
Nsandwich-)  fruit()	OZJPMPPP
Nsandwich-)  measure	RPOPOUKP
Nsandwich-)  sauce()	PVLPNPPP
Nsandwich-)  unknown1	OOUPLPPP
Nsandwich-)  unknown2	UPOPLPPP
Nsandwich-)  unknown3	VPNPLPPP
Nsandwich-)  vegetable()	PRRPLPPP
Nsandwich-) and detail	OUPPMPPP
Nsandwich-) comma #w0	NPPPOPVN
Nsandwich-) comma chatter	UPNPNPPP
Nsandwich-) comma cheese(-	PKNPWPPP
Nsandwich-) comma unknown1	SPPPMPPP
Nsandwich-) comma unknown3	KRSPPPPP
Nsandwich-) with aunit	UPPPPLPP
Nsandwich-) with bread()	POXPIPPP
Nsandwich-) with cured(-	PLUPPPPP
Nsandwich-) with dish()	PMSPPPPP
Nsandwich-) with nut()	PMUPPPPP
Nsandwich-) with sauce()	PIXPPPPP
Nsandwich-) with sweet()	POMPUPPP
Nsandwich-) with vegetable()	PLUPPPPP
Nsandwich-) with vegetable(-	PLTPPPPP
Nsandwich--  sandwich-)	QNLPUPPP
Nsandwich-- with sandwich-)	ONTPQPPP
Nsauce()  #01	PPPPPTLP
Nsauce()  #02	RPPPOTKP
Nsauce()  chatter	TOPPMPPP
Nsauce()  detail	TPKPRPPP
Nsauce()  dish(-	PMNPVPPP
Nsauce()  fruit()	PUNPLPPP
Nsauce()  grain()	PLNPVPPP
Nsauce()  measure	POOPQRLR
Nsauce()  meat()	PQEPZPPP
Nsauce()  meat(-	PMNPUPPP
Nsauce()  milk(-	PMVPNPPP
Nsauce()  nut()	PNMPVPPP
Nsauce()  sauce()	OQLPTPPP
Nsauce()  soup()	PPKPVPPP
Nsauce()  spice()	PPUPKPPP
Nsauce()  unknown3	TMMPTPPP
Nsauce()  vegetable(-	PSRPKPPP
Nsauce() and sugar()	PTLQNPPP
Nsauce() and sweet()	OLRSPPPP
Nsauce() and vegetable()	OTPPNPPP
Nsauce() and vegetable(-	PMPPTPPP
Nsauce() comma #unit	TPPPPOLR
Nsauce() comma detail	SRKORPPP
Nsauce() with a	MPPPOUPP
Nsauce() with bread()	OPOPSPPP
Nsauce() with dish(-	PSJPSPPP
Nsauce() with grain()	ORKPTPPP
Nsauce-)  #02	NPPPOUNP
Nsauce-)  #unit	PPPPOSIV
Nsauce-)  bread()	PMPPTPPP
Nsauce-)  cheese()	PSQPLPPP
Nsauce-)  measure	POOPMSRP
Nsauce-)  meat()	PPLPUPPP
Nsauce-)  seller	UOOPMPPP
Nsauce-)  unknown3	KSPPSPPP
Nsauce-) and measure	NUOPOOOP
Nsauce-) and vegetable()	PLLPYPPP
Nsauce-) comma #unit	PPPPPNKW
Nsauce-) comma chatter	JPTPRPPP
Nsauce-) comma drink()	OVKPPPPP
Nsauce-) comma sandwich(-	PRPPNPPP
Nsauce-) comma unknown1	MPPPSPPP
Nsauce-) with a	TPPPPMPP
Nseller  #03	LPPPOQUP
Nseller  #04	MPPPVPOP
Nseller  #05	NOOOWOOO
Nseller  #unit	NPPPVONP
Nseller  #w0	MPPPPMVP
Nseller  bread()	PPWPJPPP
Nseller  cafe(-	PKSPSPPP
Nseller  chatter	INPPYPPP
Nseller  detail	MKHP\`PPP
Nseller  dish(-	OLNPWPPP
Nseller  egg(-	PNPPRPPP
Nseller  figure	LOPPUPPP
Nseller  food1	KOPPVPPP
Nseller  food2	LOMPYPPP
Nseller  food3	MKOPZPPP
Nseller  measure	JNOP\\QKP
Nseller  meat(-	PNLPWPPP
Nseller  potato()	PNOPSPPP
Nseller  powder()	PLPPTPPP
Nseller  sandwich(-	PLOPVPPP
Nseller  sauce()	OONPUPPP
Nseller  sauce(-	PLPPTPPP
Nseller  unknown1	HPPPXPPP
Nseller  unknown2	KPPPVPPP
Nseller  unknown3	IMOP[PPP
Nseller  vegetable(-	PKPPUPPP
Nshake()  #exact	OPPPTPMP
Nshake()  cafe(-	POWPJPPP
Nshake()  food2	VPOPKPPP
Nshake()  fruit()	PNVPMPPP
Nshake() with fruit()	PMTPOPPP
Nshake() with milk()	PLTPPPPP
Nshake() with sweet()	POQPPPPP
Nshake-)  #exact	NPPPWNNP
Nshake-)  cafe(-	PJVPPPPP
Nshake-)  food2	RPTPJPPP
Nshake-)  fruit()	NOUPNPPP
Nshake-)  sweet()	OPWPJPPP
Nshake-)  sweet(-	PNTPNPPP
Nshake-) comma detail	OOKPXPPP
Nshake-) comma sweet()	OMTPOPPP
Nshake-) with measure	OPNPUNPP
Nsnack()  #03	NPPPOOTP
Nsnack()  chatter	RQRPLPPP
Nsnack()  dish()	NOYPJPPP
Nsnack()  fish()	PUQPJPPP
Nsnack()  food1	MRSPMPPP
Nsnack()  fruit(-	PTPPLPPP
Nsnack()  sauce()	PTPPLPPP
Nsnack()  sauce(-	OLPVOPPP
Nsnack()  snack()	PLTPQPPP
Nsnack()  snack(-	PIRPUPPP
Nsnack()  soup(-	PMVPMPPP
Nsnack()  spice()	PMWPMPPP
Nsnack()  sweet()	PSTPJPPP
Nsnack()  unknown3	JSQPRPPP
Nsnack()  yogurt()	PTOPMPPP
Nsnack() and cheese()	OWPPKPPP
Nsnack() with cheese()	OWKPPPPP
Nsnack-)  detail	KOQPUPPP
Nsnack-)  measure	POPPNNVO
Nsnack-)  meat()	POYPIPPP
Nsnack-)  sauce()	SVNPJPPP
Nsnack-)  sauce(-	PISPTPPP
Nsnack-)  snack(-	PJPPWPPP
Nsnack-) comma detail	PPKPVPPP
Nsnack-) with sauce()	PULPOPPP
Nsoup()  #unit	OPPPOXKO
Nsoup()  cafe()	PTPPMPPP
Nsoup()  chatter	YPOPHPPP
Nsoup()  detail	QSUPGPPP
Nsoup()  dish()	PVOPKPPP
Nsoup()  egg(-	PWOPJPPP
Nsoup()  food3	TORPKPPP
Nsoup()  grain()	SSQPJPOP
Nsoup()  measure	QPTPIQQP
Nsoup()  meat()	PQWPHPPP
Nsoup()  soup()	WQNRHPPP
Nsoup()  unknown1	VPOPKPPP
Nsoup()  unknown3	RPRUHPPP
Nsoup()  vegetable()	PQWPIPPP
Nsoup() comma meat()	POSPNPPP
Nsoup() comma soup(-	PJXPPPPP
Nsoup() with bean()	PLUPPPPP
Nsoup() with detail	SLRPOPPP
Nsoup() with fish()	PIXPOPPP
Nsoup(-  soup--	OONOVOOP
Nsoup-)  #01	PPPPPWIP
Nsoup-)  #02	QPPPPSLP
Nsoup-)  #w0	QPMPPWNN
Nsoup-)  bread()	PXNPKPPP
Nsoup-)  chatter	SOTPIPPP
Nsoup-)  detail	SRPPKPPP
Nsoup-)  dish()	PLWPMPPP
Nsoup-)  dish(-	PPTPLPPP
Nsoup-)  energy	PPPPPMTP
Nsoup-)  measure	QPRPIOVP
Nsoup-)  meat(-	PMVPNPPP
Nsoup-)  soup()	NLQPVPPP
Nsoup-)  spice()	ONVPMPPP
Nsoup-)  unknown3	VOQPKPPP
Nsoup-) and aunit	XPPPPHPP
Nsoup-) comma chatter	VPNPMPPP
Nsoup-) with a	OPPPOSPP
Nsoup-) with chatter	UONPNPPP
Nsoup-) with dish()	PKUPPPPP
Nsoup-) with fish(-	PMSPPPPP
Nsoup-) with food3	NQSPPPPP
Nsoup-) with measure	ROTPOMPP
Nsoup-) with meat(-	PLUPPPPP
Nsoup-) with soup()	MNVPOPPP
Nsoup-) with sweet()	PKUPPPPP
Nsoup-) with unknown3	UOLPPPPP
Nsoup-) with vegetable()	OMTPPPPP
Nspice()  bean()	PPKPUPPP
Nspice()  cafe()	OLOPUPPP
Nspice()  cafe(-	PIPPWPPP
Nspice()  drink()	PMNPUPPP
Nspice()  grain()	PLNPWPPP
Nspice()  measure	PPLPWOLR
Nspice()  meat()	ROEPZPPP
Nspice()  sauce()	PMHP\\PPP
Nspice()  sweet()	POJPXPPP
Nspice()  vegetable(-	PROPOPPP
Nspice() and food2	SOOPPPPP
Nspice() comma chatter	MPTPPPPP
Nspice() comma sauce(-	PSMPPPPP
Nspice() with bread()	OTOPNPPP
Nspice-)  alcohol()	PNMPUPPP
Nsugar()  #02	OPPPPSKT
Nsugar()  bread()	PJPPVPPP
Nsugar()  detail	MLRTQPPP
Nsugar()  energy	PPPPPPNR
Nsugar()  fat()	PMNPUPPP
Nsugar()  food2	ONLPWPPP
Nsugar()  measure	QPRPNMSP
Nsugar()  sauce()	PMLPWPPP
Nsugar()  sweet()	RORPMPPP
Nsugar() and sugar(-	PLMPXPPP
Nsugar() with a	MPPPWLPP
Nsugar() with food2	PPSPNPPP
Nsugar() with sweet()	UONPNPPP
Nsugar-)  cafe(-	PJPPVPPP
Nsugar-)  food3	SSLPNPPP
Nsugar-)  spice()	PNMPVPPP
Nsweet()  #0/001	UOPPMPOP
Nsweet()  #01	PPPPPKUP
Nsweet()  #02	TPPPNMQP
Nsweet()  #unit	OPPPOJZO
Nsweet()  bean()	PMNPUPPP
Nsweet()  cafe()	PIRPUPPP
Nsweet()  cafe(-	PIMPZPPP
Nsweet()  chatter	VOOPNPPP
Nsweet()  egg(-	POVPKPPP
Nsweet()  energy	PPPPPPVK
Nsweet()  food2	QMOPTPPP
Nsweet()  fruit()	PHZPOPPP
Nsweet()  milk()	PUOPMPPP
Nsweet()  sugar()	PQTPLPPP
Nsweet()  sweet(-	PITPTPPP
Nsweet()  unknown1	WPPPJPPP
Nsweet()  unknown2	TONPPPPP
Nsweet()  yogurt()	PMPPSPPP
Nsweet() and cafe()	OUPPLPPP
Nsweet() and detail	NQLPWPPP
Nsweet() and spice()	PPMPSPPP
Nsweet() comma bean()	PMMPVPPP
Nsweet() comma bread()	PLVPOPPP
Nsweet() comma detail	QNGP[PPP
Nsweet() comma energy	PPPPPNUN
Nsweet() comma food1	LOOPVPPP
Nsweet() comma measure	TPRPNMQO
Nsweet() comma nut()	PKRPSPPP
Nsweet() comma sweet(-	POTPMPPP
Nsweet() comma unknown2	UPMPPPPP
Nsweet() with chatter	TOOPOPPP
Nsweet() with food1	UOOPOPPP
Nsweet() with fruit()	QTMPNPPP
Nsweet() with milk()	PUMPOPPP
Nsweet() with spice()	UMNPPPPP
Nsweet() with sugar(-	PRKPTPPP
Nsweet() with sweet(-	PIVPQPPP
Nsweet(-  sweet--	OOMOYOOO
Nsweet(- and sweet-)	RMMOVOOO
Nsweet-)  #01	OPPPOJYP
Nsweet-)  #02	VPPPPOLP
Nsweet-)  #unit	PPOPPJYO
Nsweet-)  chatter	_OOPEPOP
Nsweet-)  food1	VPQPIPPP
Nsweet-)  food2	TQPPLPPP
Nsweet-)  food3	TNUPJPPP
Nsweet-)  fruit()	OLWPMPPP
Nsweet-)  fruit(-	PVLPNPPP
Nsweet-)  measure	MOSPTPNP
Nsweet-)  nut()	OKWPOPPP
Nsweet-)  nut(-	PMSPPPPP
Nsweet-)  potato()	PJRPUPPP
Nsweet-)  sauce()	PIRPUPPP
Nsweet-)  sauce(-	PKPPUPPP
Nsweet-)  sugar()	PKSPRPPP
Nsweet-)  sugar(-	PKWPOPPP
Nsweet-)  sweet()	OKRPUPPP
Nsweet-)  sweet(-	QITPSPPP
Nsweet-)  unknown3	ZNOPJPPP
Nsweet-)  vegetable()	RKTPNPPP
Nsweet-)  yogurt()	PLWPNPPP
Nsweet-) and sweet()	PSPPNPPP
Nsweet-) comma bread(-	PKVPPPPP
Nsweet-) comma chatter	UPNPNPPP
Nsweet-) comma cured()	PUNPNPPP
Nsweet-) comma detail	RPSPLPPP
Nsweet-) comma measure	QONPNOUO
Nsweet-) comma sweet()	OLPPUPPP
Nsweet-) with food1	LTOPQPPP
Nsweet-) with fruit()	PJVPQPPP
Nsweet-) with sweet(-	PWIPPPPP
Nsweet--  sweet--	POTPNPPP
Nunknown1  #01	TPPOVKLP
Nunknown1  #02	QPPOUNMP
Nunknown1  a	UPPPRIPP
Nunknown1  bread()	PMMUQPPP
Nunknown1  chatter	KOPTTPPP
Nunknown1  cheese()	KRLTSPPP
Nunknown1  cheese(-	OPMTPPPP
Nunknown1  cured()	UNLQPPPP
Nunknown1  detail	OOKWQPPP
Nunknown1  dish()	NNPTPPPP
Nunknown1  dish(-	ONPTOPPP
Nunknown1  drink(-	UMPOPPPP
Nunknown1  fat()	JMPWSPPP
Nunknown1  fish()	SOPNPPPP
Nunknown1  fish(-	POLUPPPP
Nunknown1  food2	KNNXQPOP
Nunknown1  food3	JOOYPPPP
Nunknown1  fruit()	WOQLMPPP
Nunknown1  grain()	POMRQPPP
Nunknown1  measure	QRORQLOP
Nunknown1  potato()	UOONPPPP
Nunknown1  sauce()	MMOURPPP
Nunknown1  sauce(-	NLM[OPPP
Nunknown1  snack()	UJOTOPPP
Nunknown1  sugar()	NNOTQPPP
Nunknown1  sugar(-	ONOUPPPP
Nunknown1  unknown3	MOOVPPPP
Nunknown1  vegetable()	RNMUPPPP
Nunknown1  vegetable(-	PLNVPPPP
Nunknown1 comma vegetable()	VMMPPPPP
Nunknown1 stop #01	QPPPTLOP
Nunknown2  #02	UPPPPNMP
Nunknown2  #03	UPPPPOLP
Nunknown2  bread()	OTMPQPPP
Nunknown2  chatter	IQOSUPPP
Nunknown2  detail	QPJOVPPP
Nunknown2  dish(-	MUOPPPPP
Nunknown2  drink()	ROJOVPPP
Nunknown2  egg()	PPJUQPPP
Nunknown2  energy	YPPPPOKM
Nunknown2  food2	LRPSPPPP
Nunknown2  fruit()	OTJPTPPP
Nunknown2  meat()	TNMORPPP
Nunknown2  potato()	UJNTPQOP
Nunknown2  sauce()	LMRTRPPP
Nunknown2  sauce(-	PMLPVPPP
Nunknown2  snack()	SLPPRPPP
Nunknown2  spice()	QNJRTPPP
Nunknown2  sweet(-	ULPPPPPP
Nunknown2  unknown2	NONPVPPP
Nunknown2  vegetable()	TMMQQPPP
Nunknown2  yogurt()	RLQORPPP
Nunknown2 and unknown2	IPOPYPPP
Nunknown2 comma detail	TLPPPPPP
Nunknown2 with a	KPPPPVPP
Nunknown2 with detail	NMVPOPPP
Nunknown2 with food3	MMXPOPPP
Nunknown2 with fruit()	PKUPPPPP
Nunknown2 with sweet()	RUIPPPPP
Nunknown3  #03	TPPPSMMP
Nunknown3  #04	XOPPPNLP
Nunknown3  #w3	UPPPNLRP
Nunknown3  alcohol()	PQSPKPPP
Nunknown3  bread()	TTLPMPPP
Nunknown3  cured()	NNTPPPPP
Nunknown3  dish()	RRJPSPPP
Nunknown3  egg()	MSOPQPPP
Nunknown3  food3	PMLOZPOO
Nunknown3  fruit()	KSMPUPPP
Nunknown3  measure	NONOWQNO
Nunknown3  nut(-	QLNPUPPP
Nunknown3  sauce()	MKURRPPP
Nunknown3  sauce(-	RSLPOPPP
Nunknown3  snack()	RLQPRPPP
Nunknown3  soup()	LNPOWPPP
Nunknown3  sugar()	NMMPXPPP
Nunknown3  unknown2	KONPWPPP
Nunknown3  unknown3	MNOPWPOP
Nunknown3  vegetable()	OQTQLPPP
Nunknown3 and unknown3	UJOPRPPP
Nunknown3 comma aunit	NPPPPMUP
Nunknown3 comma dish(-	PUMPOPPP
Nunknown3 comma measure	MOOPPQOV
Nunknown3 comma vegetable()	LVNPOPPP
Nunknown3 with alcohol()	WLNPOPPP
Nunknown3 with cured()	PKUPPPPP
Nunknown3 with food2	ONUPNPPP
Nunknown3 with unknown3	VOLPPPPP
Nvegetable()  #02	OPPPNUOP
Nvegetable()  #exact	MPPPORNT
Nvegetable()  #unit	PPOPPZGQ
Nvegetable()  #w0	ORMPOUNP
Nvegetable()  #w1	UPPPPOMP
Nvegetable()  bean(-	PVNPMPPP
Nvegetable()  cafe()	OUOPMPPP
Nvegetable()  cheese()	PLRPSPPP
Nvegetable()  cheese(-	PRPPNPPP
Nvegetable()  detail	QWOPKPPP
Nvegetable()  dish()	PGNP[PPP
Nvegetable()  energy	PPPPPPKV
Nvegetable()  food3	MNQPUPPP
Nvegetable()  grain()	ONTPNPPP
Nvegetable()  measure	NROPSQLQ
Nvegetable()  meat(-	PVQPIPPP
Nvegetable()  nut()	OURPJPPP
Nvegetable()  nut(-	PUPPLPPP
Nvegetable()  potato(-	PMQPRPPP
Nvegetable()  sandwich()	PNOPTPPP
Nvegetable()  sandwich(-	PKOPVPPP
Nvegetable()  sauce()	PPTPMPPP
Nvegetable()  sauce(-	PSQPLPPP
Nvegetable()  snack()	PMWPNPPP
Nvegetable()  unknown1	TPOPMPPP
Nvegetable()  unknown2	SPRPKPPP
Nvegetable()  unknown3	LOTORPPP
Nvegetable()  vegetable()	OJWPQPPP
Nvegetable()  yogurt()	PSQPLPPP
Nvegetable() and cheese()	PJRPTPPP
Nvegetable() and detail	SLPPRPPP
Nvegetable() and dish(-	OJPPWPPP
Nvegetable() and sauce(-	PMUOPPPP
Nvegetable() and vegetable()	PLRPTOOO
Nvegetable() comma #exact	PPPPPPJW
Nvegetable() comma cafe(-	PVKPOPPP
Nvegetable() comma cheese()	PTKPRPPP
Nvegetable() comma detail	ONTPQPPP
Nvegetable() comma dish()	PMNPUPPP
Nvegetable() comma grain()	PULPOPPP
Nvegetable() comma measure	TPOPNSKR
Nvegetable() comma sauce(-	PKQSRPPP
Nvegetable() comma unknown2	JPWPPPPP
Nvegetable() comma vegetable(-	PSMPPPPP
Nvegetable() line sauce()	PLTPPPPP
Nvegetable() stop sauce(-	PMPPTPPP
Nvegetable() stop unknown1	LPPPTPPP
Nvegetable() with bread()	NJQPXPPP
Nvegetable() with chatter	JPTPRPPP
Nvegetable() with cured()	POLPUPPP
Nvegetable() with sauce()	SQKPRPPP
Nvegetable() with sauce(-	PVLPOPPP
Nvegetable() with spice()	PVOPLPPP
Nvegetable() with unknown3	VNMPPPPP
Nvegetable(-  vegetable-)	QQJPVPOP
Nvegetable(-  vegetable--	NOMOZOOO
Nvegetable-)  #01	PPPPPTLP
Nvegetable-)  #02	PPPPPWJP
Nvegetable-)  #unit	PPPPOYHP
Nvegetable-)  alcohol()	PWOPKPPP
Nvegetable-)  bean()	PRSPLPPP
Nvegetable-)  bread()	PKPPVPPP
Nvegetable-)  chatter	VOOPKPPP
Nvegetable-)  detail	WUJPJPPP
Nvegetable-)  food3	KNSPTPPP
Nvegetable-)  fruit()	PUPPKPPP
Nvegetable-)  grain()	PUKPPPPP
Nvegetable-)  grain(-	PULPOPPP
Nvegetable-)  measure	OPOPPUMP
Nvegetable-)  potato()	PKQPTPPP
Nvegetable-)  sauce(-	PVKPOPPP
Nvegetable-)  snack()	PUNPNPPP
Nvegetable-)  unknown3	RTOPKPPP
Nvegetable-)  vegetable()	PSRPKPPP
Nvegetable-)  vegetable(-	PTNPNPPP
Nvegetable-)  yogurt()	PTOPMPPP
Nvegetable-) and cheese(-	PLPPTPPP
Nvegetable-) and soup(-	PKPPUPPP
Nvegetable-) comma chatter	LPVPNPPP
Nvegetable-) comma unknown2	LPUPOPPP
Nvegetable-) comma vegetable()	PNTPNPPP
Nvegetable-) with cheese()	PUKPPPPP
Nvegetable-) with grain()	PMTPPPPP
Nvegetable-) with sauce()	OWNPLPPP
Nvegetable-) with spice()	PKUPPPPP
Nyogurt()  #exact	SPPPSQJO
Nyogurt()  cafe()	PVPPKPPP
Nyogurt()  cereal()	PSOPNPPP
Nyogurt()  detail	LPMPWPPP
Nyogurt()  fruit()	PWNPLPPP
Nyogurt()  unknown3	PRSPKPPP
Nyogurt() with cereal()	PTLPPPPP
Nyogurt-)  #02	PPPPPTLP
Nyogurt-)  fruit()	PHWPRPPP
Nyogurt-)  sweet()	PNWPKPPP
O#0.02  food2	WNPPNOOP
O#0.02  fruit()	MOPPPUPP
O#0/00  chatter	VPQOOLPO
O#0/00  fruit()	POOPOUNP
O#0/00  vegetable()	OOOPOVNO
O#0/00 ^ ^	MOOONOVS
O#0/000 ^ ^	UOOPOPOO
O#0/002  chatter	UNPPNPPP
O#01  alcohol()	RPPPPSKP
O#01  bean(-	PPPPPJVP
O#01  bread()	NPPPOULR
O#01  bread(-	OOPPO]GP
O#01  chatter	XQPPPHPP
O#01  dish(-	OPPPRSNP
O#01  egg(-	OPPPOWKP
O#01  fat(-	PPPPPLTP
O#01  fish()	PPPPPVKP
O#01  food2	KOPPPRTP
O#01  food3	SPPPPKRP
O#01  fruit()	KPOPP[LO
O#01  meat()	PPPPRIUP
O#01  milk(-	PPPPPLUP
O#01  soup(-	SPPPPITP
O#01  sweet()	LOPPOUQO
O#01  sweet(-	NPPPPVMP
O#01  unknown3	LPRPOVNP
O#01  vegetable()	NPPPPUOP
O#01 colon figure	WPPPPNLP
O#01 comma #exact	OPPPOMUP
O#01 with chatter	UPPPPNMP
O#01size  bread()	PPPPPYIP
O#02  #03	SPPPPLRP
O#02  alcohol()	MOPPPTPP
O#02  alcohol(-	KNPPPXOP
O#02  bread()	NOPPNaDP
O#02  bread(-	NOPPOZIP
O#02  cafe()	VPPPPJPP
O#02  cafe(-	POPPPIXP
O#02  chatter	WOPPOHTP
O#02  cured(-	OPPPPZHP
O#02  detail	KPPPUULP
O#02  dish()	KOPPO^IP
O#02  dish(-	NQPPPTMP
O#02  egg()	MQOPOWNP
O#02  egg(-	LYPPPPLP
O#02  figure	MPPPOPUP
O#02  food1	VOPPQHOR
O#02  food2	MVPPPNPP
O#02  grain()	PPPPPIWP
O#02  meat(-	POPPOTNP
O#02  sandwich(-	UOPPPNOP
O#02  sauce()	PPPPPIWP
O#02  sauce(-	PPPPPKVP
O#02  snack()	JOPPOWQP
O#02  snack(-	NOPPOZKP
O#02  sweet()	LOPPOXOP
O#02  sweet(-	HPPPQ\`HP
O#02  unknown1	ZPPPPERP
O#02  unknown2	TPPPOITP
O#02  unknown3	XNRPOOIP
O#02  vegetable()	MOOPOQTP
O#02  yogurt()	SPPPPKRP
O#02 ^ ^	QOOOOLSS
O#02 colon #04	UPPPPMOP
O#02 colon #exact	SPPPOLSP
O#02 stop fruit()	SPPPPONP
O#02size ^ ^	OOOPOOUP
O#03  chatter	ZNPPPIPP
O#03  detail	KOPPRWMP
O#03  dish()	LOPPPWOP
O#03  fish()	LPPPPVOP
O#03  fruit()	QOOPMVMP
O#03  meat()	MOPPPPSP
O#03  meat(-	LOPPPUPP
O#03  nut()	KNPPO\\MP
O#03  seller	KOPPPVPP
O#03  snack(-	OPPPOTOP
O#03  sweet()	MUPPPOOP
O#03  unknown1	TPPPPMPP
O#03  unknown3	WPPPNMOP
O#03 colon #04	WOPPPMNP
O#03size  sweet()	NOOPOUPP
O#04  bread()	MQPPUOOP
O#04  cafe()	NWPPPLPP
O#04  food1	VNPPPLPP
O#04  food2	LRPPOTOP
O#04  food3	TROPRMNP
O#04  fruit()	LOPPOSTP
O#04  nut()	JNPPQYOP
O#04  snack()	MOPPPTPP
O#04  snack(-	MOPPPUPP
O#04  soup(-	OUPPRKOP
O#04  sugar()	MPVPNPOP
O#04  unknown3	]OOPMMLO
O#05  cafe(-	VMPPPOPP
O#05  food1	OQUPONOP
O#05  food3	XLPPPNOO
O#05  grain()	RPPPLPSP
O#05  unknown1	[LNOONOO
O#05  unknown3	UNOOKTPQ
O#exact  #02	PPPPPMTP
O#exact  alcohol()	SPPPPUIP
O#exact  bread()	OPPPPTMP
O#exact  cereal()	OPPPOWKP
O#exact  chatter	TPPPOCWT
O#exact  cheese()	OPPPP^EO
O#exact  detail	QOPPRJTP
O#exact  egg()	SPPPPJTP
O#exact  fat()	OPPPPUMP
O#exact  food2	SPPPPMPO
O#exact  food3	MPPPPXLP
O#exact  fruit()	LPPPQRQP
O#exact  grain()	QPPPPXHP
O#exact  meat()	PPPPPWJP
O#exact  meat(-	MPPPPUOP
O#exact  potato()	OPPPPVLP
O#exact  snack()	OPPPPUMP
O#exact  sugar()	XPPPQLLP
O#exact  sweet()	NPPPSTMP
O#exact  sweet(-	OPPPNXLP
O#exact  unknown1	RPPPPGWQ
O#exact  unknown2	RPPPPJTP
O#exact  unknown3	QOPPOXKO
O#exact  vegetable(-	OPPPOTNP
O#exact  yogurt()	PPPPPTLP
O#exact ^ ^	POOOOKTT
O#unit  #01	PPPPOLUP
O#unit  #03	SRPPPKPP
O#unit  #exact	ONPPPNVP
O#unit  #unit	PPPPPKUP
O#unit  alcohol()	QOPPPZGP
O#unit  alcohol(-	OOPPPUMP
O#unit  bean()	OOOPPZIP
O#unit  bean(-	OPPPPTNP
O#unit  bread()	OOOPOc@P
O#unit  bread(-	PPPPPZHP
O#unit  cafe()	OPMPPMXP
O#unit  cafe(-	PRPPPIUP
O#unit  cereal(-	PMPPPVMP
O#unit  chatter	PPOORKSR
O#unit  cheese(-	PPPPPVKP
O#unit  cured(-	PPPPPVJP
O#unit  detail	NQUONPPO
O#unit  dish()	TNPPPTKO
O#unit  dish(-	QQPPPSLO
O#unit  drink()	SPPPPKRP
O#unit  drink(-	PPPPPKVP
O#unit  food1	POPPOWKP
O#unit  food2	OQOPPVLO
O#unit  food3	NNOPPVOP
O#unit  grain()	PPPPOYIP
O#unit  grain(-	POPPPYIP
O#unit  meat(-	SRPPPQKP
O#unit  milk()	PPPPPTMP
O#unit  nut()	PPPPPVJP
O#unit  nut(-	POPPPTMP
O#unit  sauce(-	OMPPPOUP
O#unit  seller	MMPPPWPP
O#unit  soup()	OPPPPGZP
O#unit  spice(-	PVPPPJQP
O#unit  sugar(-	PONPPUOP
O#unit  sweet(-	OQPPPVLP
O#unit  unknown1	OPSPPJVO
O#unit  unknown2	OOPPPUNO
O#unit  vegetable()	NOPPPKYP
O#unit  yogurt()	PNPPPPRP
O#unit ^ ^	QNOOOJUU
O#unit comma chatter	MOPPPMXO
O#unit line fruit()	PPPPPMUO
O#unit with chatter	VOPPPKPP
O#w0  bread()	MONPP\\KO
O#w0  bread(-	NOPPPWLP
O#w0  cafe()	VPPPPJQP
O#w0  cafe(-	TSPPPHQP
O#w0  chatter	PPPOOLRT
O#w0  detail	NPNPSTOO
O#w0  dish()	NOOPPYMO
O#w0  dish(-	MOOPO[KO
O#w0  drink()	UPNPPKRP
O#w0  egg()	MPMPPXNP
O#w0  food3	NOPPSLPS
O#w0  fruit()	NOMPO]JO
O#w0  grain()	OPYPOOJO
O#w0  potato()	MPOPPWOP
O#w0  sandwich(-	MOOPOXNP
O#w0  sauce()	QPOPOOTO
O#w0  seller	MNPPPUPP
O#w0  sugar()	RPTPPKOP
O#w0  sweet(-	MNPPP^JN
O#w0  unknown1	YOOPPLNO
O#w0  vegetable()	LONOOWSO
O#w0 ^ ^	MONOPMTU
O#w0 and #unit	MPPPPPTP
O#w0 comma #exact	PPPPOPSN
O#w0 stop #w0	RPPPPNMS
O#w1  bread()	LOPPOSSP
O#w1  chatter	YOOONLPO
O#w1  detail	JPOPOZOP
O#w1  dish(-	LOOPOZNP
O#w1  egg(-	NPPPOUNP
O#w1  energy	KPPPUMSP
O#w1  fruit()	FOPPP^NP
O#w1  measure	YPPPNMMP
O#w1  sweet()	LPPPOXNP
O#w1  unknown1	VPPPPJPP
O#w1  vegetable()	RPPPPLRP
O#w1 with fat()	MPPPPOUP
O#w1size  fruit()	NOPPOVOP
O#w2  alcohol()	PKPPPVPP
O#w2  bread()	NOPPNWNP
O#w2  chatter	SNOOOLVO
O#w2  cheese()	OUPPPLPP
O#w2  detail	LQOPPRSP
O#w2  dish()	MOPPPVNP
O#w2  dish(-	MOPPPWNP
O#w2  egg()	MQMPOXNO
O#w2  energy	MNPPPMPY
O#w2  food1	QTOPSKOP
O#w2  food3	ROOPSRLP
O#w2  fruit()	LMOPO\\OP
O#w2  meat()	LPPPPVOP
O#w2  milk()	PVPPOLOP
O#w2  snack()	JNPPP\\NP
O#w2  sweet()	VLPPOPOP
O#w2  sweet(-	OMPPPWNP
O#w2  unknown2	OXPPPLOP
O#w2  vegetable()	YNPPPIPP
O#w2 ^ ^	QOOOOMVQ
O#w2 comma unknown1	TPPPPOLP
O#w3  #w4	XOPPNMOP
O#w3  chatter	TQPPOMOP
O#w3  detail	LOPPPVOP
O#w3  dish(-	LNPPPWOP
O#w3  food2	OUPPPLPP
O#w3  fruit()	MMPPPVPP
O#w3  nut()	MMPPTRPP
O#w3  snack()	MPPPPUOP
O#w3  unknown1	UPPPONOP
O#w3  unknown2	MOPPPWNP
O#w3  unknown3	KOPPNQWP
O#w3  vegetable(-	PPPPMUOP
O#w3 with chatter	RPPPPLTP
O#w4  chatter	TNPOOORO
O#w4  nut()	MLPPPXPP
O#w4  snack(-	NOOPPUPP
O#w5  chatter	OLOOOXOO
Oa  alcohol()	MPPPNWOP
Oa  cafe()	LPPPNXOP
Oa  cafe(-	HOPPO[OP
Oa  cereal()	UPPPPKPP
Oa  chatter	QOOOQKVO
Oa  cheese()	HPPPPYPP
Oa  detail	UPPPONOQ
Oa  dish()	SPPPPNOP
Oa  dish(-	XPPPPJOP
Oa  drink()	FPPPP[PP
Oa  drink(-	MPPPPUPP
Oa  egg()	HPPPPYPP
Oa  egg(-	HPPPO[OP
Oa  fat()	USPPPHPP
Oa  food1	WPPPOHRP
Oa  food3	IOPPQXOP
Oa  fruit()	OOOPOVOP
Oa  sauce()	UPPPPKPP
Oa  seller	JPPPPVPP
Oa  shake(-	MPPPPTOP
Oa  snack()	JPPPOWPP
Oa  sugar()	VPPPPJPP
Oa  sweet(-	KOPPOYNP
Oa  unknown1	[PPPPFPP
Oa  unknown2	XPPPPJPP
Oa  vegetable()	TPPPPLQP
Oa  yogurt()	HPPPOYPP
Oa with sugar()	OPPPQLSP
Oaexact  chatter	VOPPMOPP
Oalcohol()  #exact	ORNPRPPP
Oalcohol()  #unit	MUNPPPPP
Oalcohol()  alcohol()	MQWPLPPP
Oalcohol()  sauce()	OUJPRPPP
Oalcohol()  sugar()	OJWPOPPP
Oalcohol()  unknown1	SLRPOPPP
Oalcohol() ^ ^	WOJNTPOP
Oalcohol() and chatter	UKPPPPPP
Oalcohol() and drink()	POTPNPPP
Oalcohol() and drink(-	PNVPLPPP
Oalcohol() and vegetable()	PPUPKPPP
Oalcohol() with drink()	PPUPKPPP
Oalcohol(-  alcohol-)	PSOOQOOO
Oalcohol-)  drink()	PSTPIPPP
Oalcohol-) ^ ^	NLMPZPPP
Oasize  #w1	SPOPPIUP
Oasize  cafe(-	KOOOOYOO
Oasize  chatter	XPOPOJPP
Oasize  fruit()	MOPPPUOP
Oasize  sweet(-	NNPPPUPP
Oasize  unknown2	VPPPPKOP
Oaunit  detail	OOPPPVNP
Oaunit  drink()	JOPPPWPP
Oaunit  fat()	MPPPPUOP
Oaunit  food2	UOPPPONP
Oaunit  food3	OPPPPROP
Oaunit  fruit()	OOPPPUOP
Oaunit  grain()	PPPPPSNP
Oaunit  nut(-	MPPPPVNP
Oaunit  sauce()	LPPPPVOP
Oaunit  sauce(-	KPPPPVPP
Oaunit  shake(-	MPPPPSPP
Oaunit  snack()	KOPPPWOP
Oaunit  spice()	TPPPPMPP
Oaunit  sugar()	KOPPPWPP
Oaunit  unknown1	WPPPPIPP
Oaunit  vegetable(-	[OPPOHOP
Oaunit ^ ^	POOOPMRT
Oaunit with a	OPPPPMVP
Obean()  #exact	PULPOPPP
Obean()  chatter	ULPPPPPP
Obean()  cheese()	PTOPMPPP
Obean()  dish()	LLRPWPPP
Obean()  dish(-	OJPPWPPP
Obean()  grain()	NOUPOPPP
Obean()  grain(-	PLUPOPPP
Obean()  unknown1	RLQPRPPP
Obean()  vegetable()	PRUPJPPP
Obean()  vegetable(-	PNUPMPPP
Obean() ^ ^	RUKOOPPP
Obean() and vegetable()	NLQPVPPP
Obean() comma cheese()	PPMPSPPP
Obean() comma grain()	MPTPPPPP
Obean() comma grain(-	PNSPPPPP
Obean() comma sauce()	PLTPPPPP
Obean(-  bean-)	NPUOPOOO
Obean--  bean-)	TONOROOO
Obread()  #02	PMTPPPPP
Obread()  #unit	NPRPPPPP
Obread()  bread()	MURPOOPP
Obread()  cafe(-	PPOPPPPP
Obread()  chatter	SQMORPPP
Obread()  detail	QJWPNPPP
Obread()  dish()	XGRPPPPP
Obread()  dish(-	TJRPPPPP
Obread()  egg()	PSSPJPPP
Obread()  food1	LNWPPPPP
Obread()  measure	PTOPMPPP
Obread()  sandwich()	PLMPXPPP
Obread()  unknown3	SMOPRPPP
Obread()  vegetable()	M_OPEPPP
Obread() ^ ^	NNOQVPOO
Obread() and a	PHXPQPPP
Obread() and aunit	ONSPPPPP
Obread() and fat()	PTLPPPPP
Obread() and sauce(-	NWLPPPPP
Obread() and vegetable()	PTKPRPPP
Obread() with chatter	TOOOPPPP
Obread() with measure	PTNPNPPP
Obread() with sugar()	MVPPNPPP
Obread() with vegetable(-	NKXPNPPP
Obread(-  bread--	NWQOLOOO
Obread-)  fat()	POTPMPPP
Ocafe()  #01	KVPPPPPP
Ocafe()  #02	LTPPPPPP
Ocafe()  #unit	LQMPVPPP
Ocafe()  cafe()	MRUPLPPP
Ocafe()  chatter	VMQOOPPP
Ocafe()  detail	OSKQSPPP
Ocafe()  dish()	TLPPPPPP
Ocafe()  drink()	TKPPRPPP
Ocafe()  fat()	WLNPPPPP
Ocafe()  food2	VIQPPPPP
Ocafe()  sweet(-	ONOPTPPP
Ocafe()  unknown1	PNNQSPPP
Ocafe()  unknown2	SMPPPPPP
Ocafe() ^ ^	NWLOPPPP
Ocafe() and #02	LUPPPPPP
Ocafe() comma chatter	ROTPKPPP
Ocafe() comma detail	POOPSPPP
Ocafe() with #02	LTPPPPPP
Ocafe() with chatter	KXOOOPPP
Ocafe() with milk()	OZLPKPPP
Ocafe(-  cafe-)	NWPOPNOO
Ocafe(-  cafe--	OXMOPOOO
Ocereal()  cafe()	NUOPQOOP
Ocereal()  chatter	KVOROOOO
Ocereal()  grain()	VJPPPPPP
Ocereal()  unknown2	YHOPPPPP
Ocereal(-  cereal-)	PLPPWOPP
Ocereal-)  #exact	POKPVPPP
Ocereal-) ^ ^	PNUPNPPP
Ochatter  #0/00	WOPPKPPP
Ochatter  #01	WNNONPPP
Ochatter  #02	TLRPOPPP
Ochatter  #05	UNPPNPPP
Ochatter  #exact	WKQOOPOP
Ochatter  #unit	[MMPMPPP
Ochatter  #w0	TRNPNPPP
Ochatter  #w1	TNOPOPPP
Ochatter  #w2	XMOPMPPP
Ochatter  a	[MMOMOOP
Ochatter  alcohol()	RKOPTPPP
Ochatter  aunit	]KOOLOOO
Ochatter  bean()	XJOPOPPP
Ochatter  bread()	KTOPTPPP
Ochatter  cafe(-	GXOPRPPP
Ochatter  chatter	^ORMMMMN
Ochatter  cheese()	JPTPRPPP
Ochatter  detail	EPWQTOPP
Ochatter  dish(-	PNOPTOPP
Ochatter  egg()	SKPPRPPP
Ochatter  egg(-	VKPPPPPP
Ochatter  energy	WKPPOPPP
Ochatter  fat()	IURPPPPP
Ochatter  figure	XMOPMPPP
Ochatter  fish(-	VKPPPPPP
Ochatter  food1	MSNPSPPP
Ochatter  food2	JRUOPPPP
Ochatter  food3	H[NPOPPP
Ochatter  grain()	SOOPPPPP
Ochatter  meat(-	WKNPOPPP
Ochatter  milk()	NVQPMPPP
Ochatter  potato()	NLPPVPPP
Ochatter  sandwich()	JVOPSPPP
Ochatter  sandwich(-	RQOPOPPP
Ochatter  sauce()	OKTPRPPP
Ochatter  seller	[POPGPPP
Ochatter  sugar()	VQNOLPPP
Ochatter  unknown1	WOMPNOOP
Ochatter  unknown2	ZJSPJOPP
Ochatter  unknown3	XQLOLOPP
Ochatter  vegetable()	OTTPKPPP
Ochatter  vegetable(-	WLOPOPPP
Ochatter ^ ^	RMORTONO
Ochatter comma #exact	KSPPSPPP
Ochatter comma detail	LPOPUPPP
Ochatter comma unknown1	XOPPJPPP
Ochatter line #exact	NOUPMPPP
Ochatter stop chatter	YLMOPOOO
Ochatter with #unit	WNPPLPPP
Ochatter with bean()	VPOPKPPP
Ochatter with chatter	TRNPOPPP
Ochatter with fruit()	VOOPMPPP
Ochatter with sauce()	KOOPWPPP
Ochatter with sugar()	UOOPMPPP
Ochatter with sweet(-	UPPPKPPP
Ocheese()  #exact	PWMPMPPP
Ocheese()  #unit	PPSPMPPP
Ocheese()  bean()	PLUPOPPP
Ocheese()  bread()	OHQPYPPP
Ocheese()  chatter	OTOQNPPP
Ocheese()  dish()	PIMP[PPP
Ocheese()  dish(-	PLPPUPPP
Ocheese()  egg(-	PKNPWPPP
Ocheese()  food2	QMLPVPPP
Ocheese()  fruit()	PXLPLPPP
Ocheese()  sandwich()	PLLPXPPP
Ocheese()  snack()	PXOPJPPP
Ocheese()  unknown2	ULOPPPPP
Ocheese() ^ ^	NSTQKPOP
Ocheese() and #02	OULPPPPP
Ocheese() and aunit	PUMPNPPP
Ocheese() and chatter	VKOPPPPP
Ocheese() and food2	SLNPSPPP
Ocheese() and sauce(-	PMNQSPPP
Ocheese() and spice()	PORPPPPP
Ocheese() and vegetable()	OMWPOPPP
Ocheese() comma chatter	NPVPMPPP
Ocheese() with unknown3	PPIPWPPP
Ocheese(-  cheese--	PTLOQPPP
Ocured()  #exact	PVMPMPPP
Ocured()  #unit	PTNPOPPP
Ocured()  bread()	MMQPUPPP
Ocured()  chatter	TLQPPPPP
Ocured()  cheese()	PLXPMPPP
Ocured()  cured()	VLOPOPPP
Ocured()  dish()	PKNPWPPP
Ocured()  food2	SSPPKPPP
Ocured()  sauce()	RSJPQPPP
Ocured()  snack()	PQLPSPPP
Ocured()  vegetable()	NPSQNPPP
Ocured() ^ ^	RTMQLPPP
Ocured() and cured()	PLTPPPPP
Ocured() and sauce()	PIXPOPPP
Ocured() comma chatter	QRJPSPPP
Ocured() comma dish(-	PRKPTPPP
Ocured(-  cured-)	MPVPOOOO
Ocured(-  cured--	OUPPMOPP
Odetail  #01	MOQPTPPP
Odetail  #04	WIPPOPPP
Odetail  #exact	SF\\PKPPP
Odetail  #unit	SLPPRPPP
Odetail  #w1	VNOPMPPP
Odetail  #w2	RNPPPPPP
Odetail  a	WONOOOPO
Odetail  alcohol()	TMQQMPPP
Odetail  aunit	ZHOPOPPP
Odetail  bread(-	RMRPPPPP
Odetail  cafe()	O^JPJPPP
Odetail  cafe(-	NVKPRPPP
Odetail  cereal()	FXNPTPPP
Odetail  chatter	\`INPMOOO
Odetail  cheese()	LWLPRPPP
Odetail  dish()	SLSPPPPP
Odetail  drink(-	KYKORPPP
Odetail  energy	VKOPPPPP
Odetail  fat()	M[MPLPPP
Odetail  figure	XONPKPPP
Odetail  fish()	IVTPNPPP
Odetail  food1	LSJPXPPP
Odetail  food2	JWOOSOOO
Odetail  food3	KYNPOPPP
Odetail  fruit()	IUWOMOPP
Odetail  grain()	L[LPNPPP
Odetail  meat()	HQYOROOO
Odetail  meat(-	MUOPPPPP
Odetail  milk()	JQXPNPPP
Odetail  nut()	JPWPPPPP
Odetail  other()	LTPPPPPP
Odetail  potato(-	WJPPPPPP
Odetail  sandwich()	PMMPWPPP
Odetail  sauce(-	KSUPOPPP
Odetail  shake(-	JWPPOPPP
Odetail  snack()	JQUPPPPP
Odetail  snack(-	JRRPSPPP
Odetail  spice()	LTNPRPPP
Odetail  sugar(-	KUPORPPP
Odetail  sweet()	JROPVPPP
Odetail  sweet(-	VJPPQPPP
Odetail  unknown1	ZHPQMPPP
Odetail  unknown2	\`GMPLPPP
Odetail  vegetable()	G]POOOOO
Odetail  vegetable(-	I^KPPPPP
Odetail and detail	OOTPOPPP
Odetail and food2	PPUPKPPP
Odetail and sweet()	UONPOPPP
Odetail colon food3	PPNPSPPP
Odetail comma #exact	LNRPUPPP
Odetail comma #unit	ONXPLPPP
Odetail comma a	OOTPOPPP
Odetail comma chatter	QNVONOOP
Odetail comma detail	OLUOTOOO
Odetail comma sweet()	VKPPPPPP
Odetail comma unknown2	UKQPOPPP
Odetail stop chatter	VLOPPPPP
Odetail with #exact	UPMPOPPP
Odetail with #unit	SPPPMPPP
Odetail with alcohol(-	TPMPOPPP
Odetail with aunit	OPTRKPPP
Odetail with chatter	TPTPJPPP
Odetail with cheese()	UOJPRPPP
Odetail with cured()	UPMPNPPP
Odetail with egg()	UPNPNPPP
Odetail with fat()	LORPTPPP
Odetail with fat(-	WPLPNPPP
Odetail with food2	ZNLPMPPP
Odetail with grain()	VPMPNPPP
Odetail with grain(-	TPNPNPPP
Odetail with meat()	TPQPKPPP
Odetail with sauce()	VOMPNPPP
Odetail with spice()	SPNPPPPP
Odetail with sweet()	TOOPOPPP
Odetail with sweet(-	TPOPMPPP
Odetail with unknown3	XPKPMPPP
Odetail with vegetable()	WOKPPPPP
Odetail with yogurt()	SPQPMPPP
Odish()  #exact	OVKPPPPP
Odish()  #w0	MUOPOPPP
Odish()  detail	QPVPJPPP
Odish()  dish()	MJVPSPPP
Odish()  energy	VKPPPPPP
Odish()  fish()	TLPPPPPP
Odish()  food2	UMPPMPPP
Odish()  grain(-	PIPPWPPP
Odish()  meat()	JWSPLPPP
Odish()  sauce(-	PUPPKPPP
Odish()  snack()	TLOPRPPP
Odish()  spice()	OWHPSPPP
Odish()  vegetable(-	OJQPVPPP
Odish() ^ ^	PQMPTPPP
Odish() and detail	PKXPMPPP
Odish() and food3	WKOPPPPP
Odish() and sauce(-	PUKPPPPP
Odish() colon #02	WIPPQPPP
Odish() comma detail	TIPPTPPP
Odish() comma unknown2	UNPPNPPP
Odish() comma vegetable()	OPUPLPPP
Odish() stop chatter	XKNPOPPP
Odish() with #unit	LURPNPPP
Odish() with chatter	MQRPPPPP
Odish(-  dish-)	UOSNQNNN
Odish(-  dish--	N[KOPOOO
Odish(- with dish-)	MVNPOPPP
Odish-)  #exact	RLMPVPPP
Odish-)  bean(-	PRRPLPPP
Odish-)  chatter	PNNPVPPP
Odish-)  dish()	PTQPLPPP
Odish-)  dish(-	RJNPVPPP
Odish-)  food3	ONLPWPPP
Odish-)  grain()	PKUPQPPP
Odish-)  grain(-	PMLPXOPP
Odish-)  meat()	PIQPVPPP
Odish-)  sauce()	PTSPJPPP
Odish-)  soup()	PNUPMPPP
Odish-)  soup(-	PVPPJPPP
Odish-)  sweet()	PMUPNPPP
Odish-)  unknown1	POWPJPPP
Odish-)  vegetable()	PXPPHPPP
Odish-)  vegetable(-	PUPPKPPP
Odish-) and aunit	PLPPUPPP
Odish-) and cheese()	PSOPNPPP
Odish-) and vegetable()	PSRPKPPP
Odish--  dish-)	QRMNWNNN
Odish--  dish--	PWLPPOPP
Odish-- and dish-)	PTNPOPPP
Odrink()  #unit	OVOPMPPP
Odrink()  detail	NROORPPP
Odrink()  spice()	VJPPPPPP
Odrink()  unknown1	ZJLPPPPP
Odrink() ^ ^	MUSPLPPP
Odrink() with chatter	VJPPPPPP
Oegg()  #exact	PLTPPPPP
Oegg()  bread()	NJOPYPPP
Oegg()  bread(-	OWNPMPPP
Oegg()  chatter	SROPLPPP
Oegg()  detail	PJWPOPPP
Oegg()  fruit()	PUMPNPPP
Oegg()  measure	RKPPSPPP
Oegg()  meat()	PLUPOPPP
Oegg()  sandwich()	PLNPWPPP
Oegg()  sauce(-	PUOPLPPP
Oegg()  unknown1	PRJRRPPP
Oegg()  unknown2	TKNPSPPP
Oegg()  unknown3	MWKPQPPP
Oegg()  vegetable()	OUSPJPPP
Oegg() and cafe(-	PTJPQPPP
Oegg() and milk()	PMSPOPPP
Oegg() comma #exact	PRPPOPPP
Oegg() comma vegetable(-	PPKPVPPP
Oegg() with #unit	WNLPPPPP
Oegg() with chatter	VNMNRPPP
Oegg(-  egg--	PWLPNPPP
Oenergy  #exact	NOPPPMPW
Oenergy  bread()	SPPPPRPL
Oenergy  cereal(-	PSPPTMMP
Oenergy  chatter	RNPPNIQY
Oenergy  measure	OPPPOYLM
Oenergy  sandwich()	POPPOTPO
Oenergy  sweet()	PPPPUQLO
Oenergy  sweet(-	PPPPQ[IL
Oenergy  unknown2	XPPPPJRM
Oenergy  unknown3	OPPPPLTQ
Oenergy  yogurt()	OOPPPWNL
Oenergy ^ ^	OOOONNSU
Oenergy with unknown1	PPPPOPMT
Ofat()  #exact	POVPLPPP
Ofat()  bread()	PMPPTPPP
Ofat()  sugar(-	PUPPLPPP
Ofat()  sweet()	PMNPVPPP
Ofat() ^ ^	MSOOSPOO
Ofat() and a	PUQPKPPP
Ofat() and fat()	PMNPUPPP
Ofigure  figure	ULPPPPPP
Ofigure  food2	MVOPOPPP
Ofigure  food3	XNPPMOOP
Ofish()  #exact	NRRPOPPP
Ofish()  detail	RLRPPPPP
Ofish()  fish()	NNYPLPPP
Ofish()  food2	PNWPKPPP
Ofish()  fruit()	PSQPLPPP
Ofish()  grain()	OKNPYPPP
Ofish()  measure	LUPPOPPP
Ofish()  sauce()	OTQPKPPP
Ofish()  snack()	PUMPNPPP
Ofish()  unknown1	PLTPOPPP
Ofish()  unknown2	XHPPPPPP
Ofish()  unknown3	NURPLPPP
Ofish()  vegetable(-	OSLPSPPP
Ofish() ^ ^	RJQQRPPP
Ofish() and spice()	POUPLPPP
Ofish() and vegetable()	LQUPNPPP
Ofish() line sauce()	PMWPMPPP
Ofish() with chatter	RLSPPPPP
Ofish() with measure	QTLPPPPP
Ofish(-  fish-)	NPTPPOOO
Ofish(-  fish--	PZKPLPPP
Ofish(- with fish-)	OJVPPPPP
Ofish-) ^ ^	RNKPVPPP
Ofood1  #02	XJOPOPPP
Ofood1  #03	WOOPKPPP
Ofood1  bean()	SSOPKPPP
Ofood1  chatter	^LPOKNOO
Ofood1  cured()	LWOPPPPP
Ofood1  detail	KUOPRPPP
Ofood1  drink()	KSSPOPPP
Ofood1  food2	PRMOTOOO
Ofood1  fruit()	RMVPKPPP
Ofood1  measure	XIQPNPPP
Ofood1  meat(-	KUPPPPPP
Ofood1  unknown1	WMOOOOOP
Ofood1  unknown3	PSPPMPPP
Ofood1 ^ ^	QMNPWOOO
Ofood1 and chatter	XNOONOOO
Ofood1 and drink()	OMVPOPPP
Ofood1 with a	VMOPNPPP
Ofood1 with chatter	VMPPNPPP
Ofood2  #02	UKPPPPPP
Ofood2  #05	VMNPPPPP
Ofood2  #exact	JQPPVPPP
Ofood2  #unit	JXNPPPPP
Ofood2  #w1	NSSPLPPP
Ofood2  alcohol(-	UJOPQPPP
Ofood2  bean()	SMRPMPPP
Ofood2  bread()	LNRPVPPP
Ofood2  cafe()	NUMPQPPP
Ofood2  cafe(-	NTOPPPPP
Ofood2  cereal()	IUOPSPPP
Ofood2  chatter	YLSOMNOO
Ofood2  cured()	QNRPPPPP
Ofood2  detail	XMNPOOPP
Ofood2  drink()	KTOPRPPP
Ofood2  egg()	MPUPNPPP
Ofood2  fat()	LZMPNPPP
Ofood2  food2	QTRPLOOO
Ofood2  food3	NRLQTPPP
Ofood2  fruit(-	TLPPPPPP
Ofood2  grain(-	UMNPQPPP
Ofood2  measure	OULPQOPP
Ofood2  nut()	KQQPSPPP
Ofood2  potato()	LVNPQPPP
Ofood2  sandwich()	KTPPQPPP
Ofood2  sauce()	LSQPQPPP
Ofood2  shake()	KUPPPPPP
Ofood2  soup()	NURPKPPP
Ofood2  soup(-	SLOPQPPP
Ofood2  spice()	WLNPOPPP
Ofood2  sugar()	QMVPMPPP
Ofood2  sweet()	JSOPVOPP
Ofood2  unknown1	WLOPOPPP
Ofood2  unknown2	ZFQPPPPP
Ofood2  unknown3	_KMPKPPP
Ofood2  vegetable()	PSUPIPPP
Ofood2  vegetable(-	LQWPLPPP
Ofood2  yogurt()	PPTPLPPP
Ofood2 and detail	POKPXOPP
Ofood2 and food2	IRRPTPPP
Ofood2 and nut()	OOUPNPPP
Ofood2 and sugar()	OOSPOPPP
Ofood2 and unknown3	VJPPPPPP
Ofood2 and vegetable()	MPTPPPPP
Ofood2 comma detail	PMQPSPPP
Ofood2 comma vegetable()	LOSOTPPP
Ofood2 stop chatter	SOSNMPPP
Ofood2 with aunit	UOPPMOPP
Ofood2 with chatter	UKSPNPPP
Ofood2 with cheese()	OPKPWPPP
Ofood2 with fish()	LTOPQPPP
Ofood2 with food2	KRROSPPP
Ofood2 with fruit()	WPKPNPPP
Ofood2 with vegetable()	WSLPKPPP
Ofood3  #03	UMNPPPPP
Ofood3  #unit	MPOPTPPP
Ofood3  #w1	LPVPNPPP
Ofood3  bean()	LOYPMPPP
Ofood3  cafe(-	NOMPWPPP
Ofood3  cereal()	NWOPMPPP
Ofood3  chatter	ZMOOOOOO
Ofood3  cured()	TKPPQPPP
Ofood3  dish(-	NQQPRPPO
Ofood3  energy	UKPPPPPP
Ofood3  fish()	MQVPLPPP
Ofood3  food2	NOXPMPPP
Ofood3  food3	PTTOKOOO
Ofood3  grain()	RTMPNPPP
Ofood3  meat()	TTHPQPPP
Ofood3  sauce()	QVOPKPPP
Ofood3  sauce(-	SMUPKPPP
Ofood3  sugar()	QJUPQPPP
Ofood3  unknown2	ZLMPMPPP
Ofood3  unknown3	PXNPLPPP
Ofood3 and a	RSMPOPPP
Ofood3 and cheese()	LOWPOPPP
Ofood3 and food3	OMTPPPPP
Ofood3 and nut()	JPWPPPPP
Ofood3 and vegetable(-	PTJPSPPP
Ofood3 comma #exact	NPMPUPPP
Ofood3 comma detail	MMPPWPPP
Ofood3 comma dish(-	OOVPLPPP
Ofood3 comma grain()	PPMPTPPP
Ofood3 comma unknown1	SPKPRPPP
Ofood3 comma vegetable()	LPVPNPPP
Ofruit()  #02	JVPPOPPP
Ofruit()  #exact	MRUPLPPP
Ofruit()  alcohol(-	PNKPWPPP
Ofruit()  bread()	PFPPZPPP
Ofruit()  chatter	SNRPOPPP
Ofruit()  detail	NHYPQPPP
Ofruit()  drink(-	PPMPTPPP
Ofruit()  fat()	NQMPTPPP
Ofruit()  food1	TKSPNPPP
Ofruit()  food2	VJOPRPPP
Ofruit()  food3	SLQPPPPP
Ofruit()  grain()	NLOPVPPP
Ofruit()  nut()	OVMPNPPP
Ofruit()  nut(-	OWMPMPPP
Ofruit()  potato(-	PVMPNPPP
Ofruit()  sandwich()	PLNPVPPP
Ofruit()  sugar()	TVKPLPPP
Ofruit()  sweet()	ITLPWPPP
Ofruit()  unknown1	UJSPOPPP
Ofruit()  unknown2	YESPOPPP
Ofruit()  unknown3	RNTPKPPP
Ofruit()  vegetable()	PSPPMPPP
Ofruit()  yogurt()	PVLPNPPP
Ofruit() ^ ^	OUTOKPOP
Ofruit() and a	OUKPQPPP
Ofruit() and cereal()	PPRPOPPP
Ofruit() and chatter	JSTPOPPP
Ofruit() and food3	WJOPPPPP
Ofruit() and fruit()	RPRPMPPP
Ofruit() and grain(-	OLUPPPPP
Ofruit() and nut()	RPNORPPP
Ofruit() and nut(-	PUKPPPPP
Ofruit() and sauce()	SLRPPPPP
Ofruit() and sugar()	QVIPPPPP
Ofruit() comma chatter	PUOPNPPP
Ofruit() comma detail	MPNPUPPP
Ofruit() comma drink(-	PVJPPPPP
Ofruit() comma measure	MUOPPPPP
Ofruit() line figure	NSPPPPPP
Ofruit() stop chatter	NTPPNPPP
Ofruit() with chatter	URKOPPPP
Ofruit(-  fruit-)	NTTOMOOO
Ograin()  #02	PNMPUPPP
Ograin()  #exact	QRNPQOPP
Ograin()  #unit	NWNPNPPP
Ograin()  cereal()	OLMPUTPP
Ograin()  chatter	SPQNQOOO
Ograin()  dish()	TLQPNQPP
Ograin()  drink()	WJOPPPPP
Ograin()  fish()	NMWPOPOP
Ograin()  food2	PFVPUPPP
Ograin()  food3	TRLPMQPP
Ograin()  measure	RJSPOPRP
Ograin()  meat()	RHUPPQPP
Ograin()  sauce()	ORQPNPPP
Ograin()  sauce(-	PTRPJPPP
Ograin()  soup()	NMOPSSPP
Ograin()  soup(-	MSNPMVPP
Ograin()  spice()	OMUPPPPP
Ograin()  unknown1	XJQPPLPP
Ograin()  unknown2	ULPPPPPP
Ograin()  unknown3	WULPKMPP
Ograin()  vegetable()	OYJPNPPP
Ograin()  vegetable(-	PWMPLPPP
Ograin() and a	PWMPMPPP
Ograin() and egg()	NNUPOPPP
Ograin() and fat()	PPUPLPPP
Ograin() and meat()	OJWPQPPP
Ograin() and vegetable(-	PXKPMPPP
Ograin() and yogurt()	VOLPOPPP
Ograin() colon #exact	OSMPQPPP
Ograin() comma #exact	PLQPSPPP
Ograin() comma aunit	NSLPSPPP
Ograin() comma chatter	NUNQOPPP
Ograin() comma meat()	OOVPMPPP
Ograin() comma nut()	PPKPUPPP
Ograin() with measure	PSMPPPPP
Ograin() with meat()	MMTPSPPP
Ograin(-  grain-)	OTTOMOOO
Omeasure  #01	OPPPOMUP
Omeasure  #03	OURPQLNP
Omeasure  #04	UOPPPLPP
Omeasure  #exact	MNOPPURP
Omeasure  #unit	QQRPLROP
Omeasure  #w1	YPNPKNQP
Omeasure  a	UPPPPLPP
Omeasure  alcohol()	QNOPKYNP
Omeasure  alcohol(-	OXPPPJPP
Omeasure  cafe()	PMOPNYMP
Omeasure  cafe(-	JMOOT]KO
Omeasure  cereal()	MTTPQKPP
Omeasure  chatter	[OPOOGSN
Omeasure  cheese()	VMOPQONP
Omeasure  detail	LNPPNUTO
Omeasure  dish()	MRSPQPOP
Omeasure  drink()	LUOPPULP
Omeasure  drink(-	MKRPMYOP
Omeasure  energy	VOPPPNMO
Omeasure  fish(-	MNPPPVPP
Omeasure  food1	SUQPPINP
Omeasure  food2	SPPOTNLO
Omeasure  fruit()	ROPPQSLO
Omeasure  grain()	NONPLUPS
Omeasure  measure	LOMPIQZT
Omeasure  meat()	NNPPSSPO
Omeasure  milk()	OMOPOWNP
Omeasure  nut()	LPOPQVNP
Omeasure  potato()	UQNPQRKO
Omeasure  potato(-	NPOPNZKP
Omeasure  powder()	OOKPPXOP
Omeasure  sauce()	QMRPOROP
Omeasure  sauce(-	ORNPOVNO
Omeasure  seller	HNPPM[RP
Omeasure  snack()	KNPPRXNP
Omeasure  snack(-	MMOPUUOP
Omeasure  soup()	RORPSMNP
Omeasure  soup(-	MTPPPPOP
Omeasure  sweet(-	ONPPPUOP
Omeasure  unknown1	XOQPHMTO
Omeasure  unknown2	SORPONOO
Omeasure  unknown3	TTQPQLJP
Omeasure  vegetable()	QUOOPNPO
Omeasure  vegetable(-	UOOPQNNO
Omeasure  yogurt(-	TMPPPOPP
Omeasure ^ ^	POPPPNRQ
Omeasure and detail	PPMPUOPP
Omeasure comma #01	OOOPNOUO
Omeasure comma #exact	OPNPSORO
Omeasure comma detail	LOSOWNNO
Omeasure comma food3	NPOPUPOP
Omeasure with a	PPOPLPVP
Omeasure with aunit	PPMPVPNP
Omeasure with chatter	RPVPLPMP
Omeasure with fruit()	OPPPTOOP
Omeat()  #unit	KXNPOPPP
Omeat()  bread()	PSJPTPPP
Omeat()  chatter	YISPLPPP
Omeat()  cheese()	MTSPLPPP
Omeat()  cured()	OSRPMPPP
Omeat()  detail	PPTPLPPP
Omeat()  dish()	LVIPUPPP
Omeat()  fish()	PPWPJPPP
Omeat()  food2	KTTPMPPP
Omeat()  food3	NNXPMPPP
Omeat()  measure	ROSPMPPP
Omeat()  nut()	PPMPSPPP
Omeat()  potato()	NPSPOPPP
Omeat()  sauce()	OQUPKPPP
Omeat()  sauce(-	OVOPLPPP
Omeat()  soup()	MRMPTPPP
Omeat()  unknown2	XFSPOPPP
Omeat()  unknown3	QMQQPPPP
Omeat()  vegetable()	NQWPKPPP
Omeat() ^ ^	VPNPNPPP
Omeat() and chatter	UKPPPPPP
Omeat() and egg()	UJSPNPPP
Omeat() and meat()	POIPYPPP
Omeat() and nut()	POWPKPPP
Omeat() comma #exact	RKOPSPPP
Omeat() comma #unit	PPTPLPPP
Omeat() comma chatter	VITOOPPP
Omeat() comma cheese()	PPJPWPPP
Omeat() comma potato()	NOWPLPPP
Omeat() comma vegetable()	NONPUPPP
Omeat() with bean()	PPMPSPPP
Omeat() with chatter	UJRPPPPP
Omeat(-  meat-)	ONWOQNOO
Omeat(-  meat--	OYLOMOPP
Omilk()  #01	PRPPOPPP
Omilk()  detail	PJRPTPPP
Omilk() and a	OUMPOPPP
Omilk(-  milk-)	NSTOPOOO
Omilk-)  sugar()	PVPPKPPP
Onut()  #unit	NTRPLPPP
Onut()  cafe(-	PPLPUPPP
Onut()  chatter	TKRPQPPP
Onut()  fruit(-	TLPPPPPP
Onut()  measure	PMPPTPPP
Onut()  sauce(-	OUNPOPPP
Onut()  unknown2	SMNPSPPP
Onut()  unknown3	TKQPOPPP
Onut() ^ ^	OTRPKPPP
Onut() and sugar()	MQTPNPPP
Onut() and sugar(-	PUKPPPPP
Onut() comma detail	PNOPSPPP
Opotato()  cheese()	PLPPTPPP
Opotato()  detail	PLQPOUPP
Opotato()  dish()	LTMPSPPP
Opotato()  meat()	NNTPPPPP
Opotato()  sauce()	P\\MPHPPP
Opotato()  sauce(-	PWPPKNPP
Opotato()  vegetable()	PTRPKPPP
Opotato() and chatter	SOPOPPPP
Opotato() and vegetable()	NUMPPPPP
Opotato() comma vegetable()	NUOQOOPP
Opotato(-  potato-)	QYPOJNNO
Opotato(-  potato--	MUMPSOPP
Opowder()  chatter	UKQPPPPP
Opowder()  food2	PTLPPPPP
Opowder()  snack()	MTPPPOPP
Opowder()  unknown3	VLNPPPPP
Opowder() ^ ^	UFUPQPPP
Osandwich()  cereal()	ULPPPPPP
Osandwich()  detail	POUPLPPP
Osandwich() ^ ^	UJOPSPPP
Osandwich() and chatter	UMOPPPPP
Osandwich() with cured()	OUPONPPP
Osandwich(-  sandwich-)	RQNOTNOO
Osandwich(-  sandwich--	OTMOSOOO
Osandwich(- with sandwich-)	MNVPPPPP
Osandwich-)  #exact	PPMPTPPP
Osandwich--  sandwich-)	PNPOVOOO
Osauce()  #02	PUOPKPPP
Osauce()  #exact	PQOPQPPP
Osauce()  bean()	QSOPMPPP
Osauce()  bread()	PJNPYPPP
Osauce()  chatter	UUIOOPPP
Osauce()  cheese()	POVPKPPP
Osauce()  dish()	NPMPVPPP
Osauce()  food2	LTSPNPPP
Osauce()  fruit()	PURPIPPP
Osauce()  grain()	NLPPWPPP
Osauce()  meat()	NMXPMPPP
Osauce()  sandwich()	PGOPZPPP
Osauce()  sauce()	ORLPSPPP
Osauce()  sauce(-	UKPPPPPP
Osauce()  unknown1	PQXPHPPP
Osauce()  unknown2	[LNMNPPP
Osauce()  unknown3	PMUSKPPP
Osauce()  vegetable()	RYJPKPPP
Osauce()  vegetable(-	PVOPLPPP
Osauce() ^ ^	MPSRPPOO
Osauce() and #unit	PSOPNPPP
Osauce() and a	QSMPOPPP
Osauce() and chatter	PPLPTPPP
Osauce() and sauce()	PTJPSPPP
Osauce() and sauce(-	PPKPVPPP
Osauce() and vegetable(-	PSMPPPPP
Osauce() comma #exact	NSLPRPPP
Osauce() comma #unit	PULPPPPP
Osauce() comma vegetable()	PKUPPPPP
Osauce() with a	PNTPNPPP
Osauce() with chatter	KTQPPPPP
Osauce() with measure	RLWPLPPP
Osauce(-  sauce--	RROPNPPP
Osauce-) ^ ^	ONOPTPPP
Osauce-) and vegetable()	PSSPJPPP
Oseller  #02	VKPPPPPP
Oseller  #03	WJPPPPPP
Oseller  #unit	RLPPSPPP
Oseller  cafe()	KVPPPPPP
Oseller  cafe(-	LUPPPPPP
Oseller  chatter	XLOOOOPO
Oseller  detail	LVSPMOPP
Oseller  dish()	KUPPPPPP
Oseller  dish(-	GYOPQPPP
Oseller  food3	KVPPPOPP
Oseller  measure	UKPPPPPP
Oseller  sandwich()	MPPPTPPP
Oseller  sandwich(-	KVPPPPPP
Oseller  sweet(-	KWPPPOPP
Oseller  unknown3	IWPPPPPP
Oseller ^ ^	UQNOPOOO
Oshake() ^ ^	OOMPVPPP
Oshake(-  shake-)	NRLOVOOP
Oshake-)  #02	PVPPJPPP
Oshake-) ^ ^	OKOPXPPP
Osnack()  #exact	OSOPPPPP
Osnack()  measure	RIRPUPPP
Osnack()  sauce(-	VONONPPP
Osnack()  sweet()	RNRPNPPP
Osnack()  unknown2	ULPPPPPP
Osnack()  yogurt()	PUNPNPPP
Osnack() ^ ^	MUPQNPOP
Osnack(-  snack-)	NRRPPOOO
Osnack(-  snack--	NVIOUOOO
Osnack-)  detail	PPUPKPPP
Osoup()  grain()	OUMPOPPP
Osoup()  meat()	PPMPSPPP
Osoup()  spice()	PPTPLPPP
Osoup()  unknown1	UMNRMPPP
Osoup()  unknown2	MTOPPPPP
Osoup()  unknown3	SQOPMPPP
Osoup() ^ ^	NVOQLPPP
Osoup-) ^ ^	OONPVPPP
Osoup-) with egg()	PPUPKPPP
Osoup--  soup-)	OMNOYOOO
Ospice()  #unit	PUQPKPPP
Ospice()  #w1	OMUPOPPP
Ospice()  bread()	MPOPTPPP
Ospice()  cafe()	GWOPSPPP
Ospice()  cafe(-	PNOPSPPP
Ospice()  chatter	UNOQNPPP
Ospice()  detail	SJRQPPPP
Ospice()  dish()	OPKPVPPP
Ospice()  drink()	OTKPRPPP
Ospice()  food1	VMNPPPPP
Ospice()  fruit()	PRVPIPPP
Ospice()  grain()	PWHPQPPP
Ospice()  unknown2	]CPPOPPP
Ospice() ^ ^	OSSPLPPP
Ospice() and #02	PMSPPPPP
Ospice() and chatter	TMOPPPPP
Ospice() and food2	UMNPPPPP
Ospice() comma #unit	POVPLPPP
Ospice() with bread()	PPTPLPPP
Ospice(-  spice-)	ONUPPPPP
Osugar()  #w1	PTLPPPPP
Osugar()  cafe()	PJRPTPPP
Osugar()  food3	PPUPLPPP
Osugar()  sandwich()	KSPPRPPP
Osugar()  sweet()	SKUPNPPP
Osugar()  unknown2	VKPPPPPP
Osugar()  unknown3	RHPPVPPP
Osugar() with a	PLOPUPPP
Osugar() with sweet()	VMNPOPPP
Osugar(-  sugar--	OLXPNPPP
Osweet()  #01	OOMPUPPP
Osweet()  #exact	MWJPSPPP
Osweet()  #unit	KTNPSPPP
Osweet()  cafe(-	IUTPNPPP
Osweet()  cheese()	LLUPPSPP
Osweet()  dish(-	ULPPPPPP
Osweet()  food1	WGTPOPPP
Osweet()  food2	SMSPOPPP
Osweet()  nut()	QNSPNPPP
Osweet()  sugar()	PRSPLPPP
Osweet()  sweet(-	RMNPSOPP
Osweet()  unknown1	PMQPRPPP
Osweet()  unknown2	VMOPNPPP
Osweet()  unknown3	SNSPLPPP
Osweet()  vegetable(-	VJOPQPPP
Osweet()  yogurt()	NXKPOPPP
Osweet() and a	MVJPSPPP
Osweet() and chatter	MTOPPPPP
Osweet() and food3	WKLPRPPP
Osweet() colon chatter	VJPPPPPP
Osweet() comma #exact	OVLPOPPP
Osweet() comma detail	QLLPWPPP
Osweet() comma dish(-	PULPOPPP
Osweet() comma nut()	PPLPTPPP
Osweet() stop chatter	LTPPPPPP
Osweet() with a	KUPPPPPP
Osweet() with chatter	OQSPMPPP
Osweet() with cured()	PPMPTPPP
Osweet() with fruit()	KUPPPPPP
Osweet(-  sweet-)	QSRNPNNN
Osweet(-  sweet--	LVQORNOO
Osweet-)  #unit	MRUPKPPP
Osweet-)  chatter	RPMPSOOO
Osweet-) ^ ^	RROPNPOP
Osweet--  sweet-)	OMSOVOOO
Ounknown1  #01	KPPPVPPP
Ounknown1  #05	UOOPNPPP
Ounknown1  bread()	NOXPLPPP
Ounknown1  chatter	\\MONNNNN
Ounknown1  food1	MVPPMPPP
Ounknown1  food2	LTOPRPPP
Ounknown1  fruit()	TMPPPPPP
Ounknown1  measure	KOUPRPPP
Ounknown1  milk()	UPPPLPPP
Ounknown1  potato()	WOPPJPPP
Ounknown1  sauce()	MQOPTPPP
Ounknown1  sauce(-	YPOPHPPP
Ounknown1  spice()	UPPPLPPP
Ounknown1  unknown1	WMPPOOPP
Ounknown1  unknown2	ZNPPJPPP
Ounknown1  unknown3	UOPPLPPP
Ounknown1  vegetable()	VNNPPPPP
Ounknown1 ^ ^	SONOSOOO
Ounknown1 comma chatter	TPPPMPPP
Ounknown1 with chatter	UOPPMPPP
Ounknown2  #02	UNPPNPPP
Ounknown2  chatter	_LNONNNO
Ounknown2  detail	OLVPPPPP
Ounknown2  dish(-	VLOPPPPP
Ounknown2  drink()	KOVPPPPP
Ounknown2  energy	YIPPOOPP
Ounknown2  fish()	YONPKPPP
Ounknown2  food1	LSTPOPPP
Ounknown2  food2	PSPPLPPP
Ounknown2  measure	LMUPTPPP
Ounknown2  sandwich()	KSPPRPPP
Ounknown2  sauce()	SOOPOPPP
Ounknown2  sauce(-	KSPPRPPP
Ounknown2  spice()	LQTPOPPP
Ounknown2  unknown1	\`MJPKPPP
Ounknown2  vegetable()	JUQPPPPP
Ounknown2 and unknown2	JTSPOPPP
Ounknown2 comma chatter	SONPQPPP
Ounknown2 with #unit	UOOPNPPP
Ounknown2 with aunit	WOMOOPOO
Ounknown2 with chatter	JSTPPPPP
Ounknown2 with food3	WPOPKPPP
Ounknown3  #01	XKNPOPPP
Ounknown3  #02	WLOPNPPP
Ounknown3  #03	WNMPNPPP
Ounknown3  #04	[INPNPPP
Ounknown3  #exact	JZOOQOOO
Ounknown3  a	TLPPPPPP
Ounknown3  aunit	VMPPMPPP
Ounknown3  bread(-	XIPPPPPP
Ounknown3  cafe()	KSNPTPPP
Ounknown3  cereal()	MWNPOPPP
Ounknown3  chatter	]KOOMOOO
Ounknown3  cheese()	WJQPOPPP
Ounknown3  cheese(-	MWPPLPPP
Ounknown3  detail	JSQPTOPP
Ounknown3  energy	VJPPPPPP
Ounknown3  fat()	SKOUNPPP
Ounknown3  figure	XKNPOPPP
Ounknown3  fish(-	JVPPPPPP
Ounknown3  food2	JWPPPPPP
Ounknown3  food3	JRYQKPPP
Ounknown3  grain()	WLONPPPP
Ounknown3  meat()	VMOPOPPP
Ounknown3  nut()	OUONNPPP
Ounknown3  sandwich()	ISOPUPPP
Ounknown3  soup()	JWQPOPPP
Ounknown3  sugar()	ISMRVPPP
Ounknown3  sweet()	KRQPSPPP
Ounknown3  unknown1	YHPOQPPP
Ounknown3  unknown2	SOQPNPPP
Ounknown3  vegetable()	KVRPNOPP
Ounknown3 and #02	LSPPQPPP
Ounknown3 and #unit	MUPPNPPP
Ounknown3 and food3	VKPPPPPP
Ounknown3 and spice()	LNVPPPPP
Ounknown3 and sweet()	UKPPPPPP
Ounknown3 and unknown3	SLPPQPPP
Ounknown3 and vegetable()	LRTPPPPP
Ounknown3 and vegetable(-	OVLPPPPP
Ounknown3 comma chatter	]JMOOOOO
Ounknown3 comma dish(-	LVOPPPPP
Ounknown3 comma measure	TNRPLPPP
Ounknown3 comma meat()	MTOPPPPP
Ounknown3 comma sauce(-	OTNPPPPP
Ounknown3 comma sweet(-	MUOPOPPP
Ounknown3 line #exact	OQPPPPPP
Ounknown3 line dish(-	MTPPPOPP
Ounknown3 stop chatter	WLPPMPPP
Ounknown3 stop sweet()	MWOPMPPP
Ounknown3 with chatter	MWOOOPPP
Ounknown3 with measure	KPTPRPPP
Ounknown3 with sweet()	VLPPOPPP
Ounknown3 with sweet(-	UPOPLPPP
Ovegetable()  #0/00	OUOPLPPP
Ovegetable()  #01	PYPPGPPP
Ovegetable()  #exact	OTPPMPPP
Ovegetable()  #unit	OXLPNPPP
Ovegetable()  bean()	OLWPNPPP
Ovegetable()  bean(-	PSQPLPPP
Ovegetable()  bread()	PLMPXPPP
Ovegetable()  chatter	ZMLOOOOO
Ovegetable()  cheese()	NSPPOPPP
Ovegetable()  cheese(-	PVOPKPPP
Ovegetable()  detail	RKVPOPPP
Ovegetable()  dish()	LNKP\\PPP
Ovegetable()  dish(-	MOQPTPPP
Ovegetable()  drink()	OUPPLPPP
Ovegetable()  egg(-	PTNPOPPP
Ovegetable()  food1	WHPPQPPP
Ovegetable()  fruit()	NPTPOPPP
Ovegetable()  measure	RZIPKPPP
Ovegetable()  meat()	KOWPOPPP
Ovegetable()  nut()	OQSPNPPP
Ovegetable()  potato()	UPNPMPPP
Ovegetable()  sandwich()	NFMP^PPP
Ovegetable()  sauce()	OUNPNPPP
Ovegetable()  sauce(-	OUNPNPPP
Ovegetable()  soup()	LWQPMOPP
Ovegetable()  unknown1	WPNOLPPP
Ovegetable()  unknown2	VLMPQPPP
Ovegetable()  unknown3	NLWPOPPP
Ovegetable()  vegetable()	ONVPNPOP
Ovegetable()  vegetable(-	PSRPKPPP
Ovegetable() ^ ^	PWLRNOOO
Ovegetable() and aunit	OXKPOPPP
Ovegetable() and bread()	PXMPLPPP
Ovegetable() and cafe(-	PUKPPPPP
Ovegetable() and chatter	RSQPKPPP
Ovegetable() and cheese()	MOXPMPPP
Ovegetable() and cured()	NMUPPPPP
Ovegetable() and food2	RIUPPPPP
Ovegetable() and fruit()	RMSPOPPP
Ovegetable() and grain()	PKRPSPPP
Ovegetable() and grain(-	PLUPOPPP
Ovegetable() and measure	WIPPPPPP
Ovegetable() and potato(-	PVKPOPPP
Ovegetable() and snack()	PWIPPPPP
Ovegetable() and snack(-	PUKPPPPP
Ovegetable() and spice()	QLTPOPPP
Ovegetable() and vegetable()	OJSPUPPP
Ovegetable() and vegetable(-	PMTPOPPP
Ovegetable() colon vegetable()	MPOPUPPP
Ovegetable() comma #exact	PNXPKPPP
Ovegetable() comma a	TLPPPPPP
Ovegetable() comma chatter	PQSPLPPP
Ovegetable() comma detail	NIPPZPPP
Ovegetable() comma dish()	PKOPVPPP
Ovegetable() comma grain()	PWLPNPPP
Ovegetable() comma vegetable()	MRUOMPPP
Ovegetable() with a	ULPPQPPP
Ovegetable() with bread()	PKQPTPPP
Ovegetable() with cheese()	POPPQPPP
Ovegetable() with food2	PLPPTPPP
Ovegetable() with grain()	PNTPNPPP
Ovegetable() with measure	PYHPOPPP
Ovegetable(-  vegetable-)	MXUOLNNO
Ovegetable(-  vegetable--	O]HOOOOO
Ovegetable(- with vegetable-)	PVKPQPPP
Oyogurt()  #exact	PPKPUPPP
Oyogurt()  #w1	ONVPNPPP
Oyogurt()  cereal()	OPUPMPPP
Oyogurt()  chatter	KVPPPPPP
Oyogurt()  fruit()	OSOPOPPP
Oyogurt(-  yogurt--	PUNPOPPP
P#0/04  ground	PONPSPPP
P#01  go	VKPPPPPP
P#01  nest	VMNPOPPP
P#01  patty	TOMPPPPP
P#01  pita	PLTPPPPP
P#01  roll	UMPPNPPP
P#01  t	WKOPPPPP
P#02  #02	TPPPPPLP
P#02  biscuit	WKPPOPPP
P#02  carrot	PLTPPPPP
P#02  chicken	PSNPPPPP
P#02  frozen	PKUPPPPP
P#02  more	ULOPPPPP
P#02  nos	WMOPOPPP
P#02  orange	QKTPPPPP
P#02  patty	PMTPOPPP
P#02  pod	VJPPPPPP
P#02  rasher	ULPPOPPP
P#02  seed	YHPPPPPP
P#02  spicy	OPKPVPPP
P#02  spray	VLOPOPPP
P#02  sweet	NTNPPPPP
P#02  t	VJPPPPPP
P#02  tender	KUPPPPPP
P#02  ula	UKPPPPPP
P#02  vegetable	PMSPPPPP
P#02 colon #01	TPPPSKOP
P#02 with coconut	PSMPPPPP
P#03  nigiri	PMSPPPPP
P#04  my	LPTPQPPP
P#exact  #w2	PTPPPLPP
P#exact  baked	JRTPPPPP
P#exact  brewed	LTPPPPPP
P#exact  buttery	UKPPPPPP
P#exact  chewy	UKPPPPPP
P#exact  chilled	SMPPPPPP
P#exact  cooked	LWOPOPPP
P#exact  custard	TOMPPPPP
P#exact  diet	PXHPPPPP
P#exact  dry	OLVPPPPP
P#exact  each	TNOPOPPP
P#exact  extra	KRTPPPPP
P#exact  feather	SMPPPPPP
P#exact  fiber	RNPPPPPP
P#exact  fresh	NMUPPPPP
P#exact  greek	OLVPPPPP
P#exact  homemade	LUPPPPPP
P#exact  jumbo	PSTPPJPP
P#exact  kernel	OLUPPPPP
P#exact  mango	PTMPPPPP
P#exact  nutty	TLPPPPPP
P#exact  onion	PUKPPPPP
P#exact  pate	PULPPPPP
P#exact  pepper	WJOPPPPP
P#exact  podded	NNTPPPPP
P#exact  port	UKPPPPPP
P#exact  protein	TOLPQPPP
P#exact  roasted	NXKPPPPP
P#exact  sauteed	NVLPPPPP
P#exact  semi	NMUPPPPP
P#exact  serving	OMPPPUPP
P#exact  skinless	PPJVPPPP
P#exact  soy	PNTPPPPP
P#exact  steaming	TLPPPPPP
P#exact  sticky	UKPPPPPP
P#exact  sugar	XLMPPPPP
P#exact  sunny	VJPPPPPP
P#exact  tangy	TLPPPPPP
P#exact  unsweetened	NMUPPPPP
P#exact  warm	SMPPPPPP
P#exact  water	OLTPPPPP
P#exact  whole	RTQPPNLP
P#exact  wholemeal	MVNPPPPP
P#exact  yogurt	PKUPPPPP
P#unit  a	VPPPPJPP
P#unit  baguette	PVKPPPPP
P#unit  buttered	MUNPPPPP
P#unit  charred	UKPPPPPP
P#unit  chunky	ULPPPPPP
P#unit  cold	VKOPPPPP
P#unit  cucumber	PMSPPPPP
P#unit  dry	MQSPPPPP
P#unit  extra	JQUPPPPP
P#unit  from	VKPPPPPP
P#unit  isolate	OOTPPPPP
P#unit  large	PVPPPMMP
P#unit  oat	PLUPOPPP
P#unit  ranch	PMTPPPPP
P#unit  seaweed	PTLPPPPP
P#unit  spicy	MNVPPPPP
P#unit  thin	PUNPONPP
P#unit  white	OMVPNPPP
P#unit comma energy	PPPPPTMP
P#w0  egg	PMTPPPPP
P#w0  lemonade	NMVOOPPP
P#w0  milk	ONVOOPPP
P#w0  noodle	VOMNPPPP
P#w0  rice	RMJOWPPP
P#w0  roll	UKPPPPPP
P#w0  strength	LQOPUPPP
P#w0  turkey	PMTPPPPP
P#w1  batata	PKUPPPPP
P#w1  energy	PPPPTQNN
P#w1  ripe	UOMPPPPP
P#w1size  crisp	RNPPPPPP
P#w2  tomato	SMSPMPPP
P#w3  #w4	UOOOPOOP
P^  #0/003/4	SRPPPKPP
P^  #unitfinger	OTPPPLPP
P^  #unitpot	PUPPPKPP
P^  #w0split	ONPPPUPO
P^  30%	SMPPPPPP
P^  5	TLPPPPPP
P^  amul	LTPPPPPP
P^  arugula	UKPPPPPP
P^  aunitside	TPPPPLPP
P^  b	UKPPPPPP
P^  banana	JVPPPPPP
P^  bfast	UKPPPPPP
P^  bison	MSPPPPPP
P^  blood	TLPPPPPP
P^  bp	SMPPPPPP
P^  brain	TLPPPPPP
P^  brandy	UKPPPPPP
P^  burnt	UKPPPPPP
P^  celestial	LUPPPPPP
P^  cereal	MSPPPPPP
P^  champagne	UKPPPPPP
P^  chippy	LTPPPPPP
P^  club	KVPPPPPP
P^  cocktail	UKPPPPPP
P^  combo	KVPPPPPP
P^  compose	LTPPPPPP
P^  cooky	SMPPPPPP
P^  costa	VJPPPPPP
P^  costco	UKPPPPPP
P^  crispy	JVPPPPPP
P^  ctr	MSPPPPPP
P^  cu	KUPPPPPP
P^  curry	KUPPPPPP
P^  dabba	WIPPPPPP
P^  day	SMPPPPPP
P^  dessert	SMPPPPPP
P^  dinner	UKPPPPPP
P^  elevense	UKPPPPPP
P^  extra	KUPPPPPP
P^  foam	UKPPPPPP
P^  free	TLPPPPPP
P^  frozen	LTPPPPPP
P^  fry	KVPPPPPP
P^  full	JWPPPPPP
P^  girl	TLPPPPPP
P^  got	SNPPPPPP
P^  grande	NNPPPUPP
P^  graze	LTPPPPPP
P^  gs	HXPPPPPP
P^  gujju	LTPPPPPP
P^  half	UKPPPPPP
P^  harmless	MSPPPPPP
P^  herring	MSPPPPPP
P^  hoesik	UKPPPPPP
P^  homemade	SMPPPPPP
P^  hong	JWPPPOPP
P^  innocent	KUPPPPPP
P^  inside	JVPPPPPP
P^  item	UOPPPLPP
P^  jar	OVPPPKPP
P^  konbini	LTPPPPPP
P^  layover	TLPPPPPP
P^  leftover	UKPPPPPP
P^  london	LTPPPPPP
P^  louisa	KUPPPPPP
P^  madeleine	VJPPPPPP
P^  manner	KUPPPPPP
P^  marigold	KUPPPPPP
P^  meal	TMPPPPPP
P^  medium	NNPPPTPP
P^  mint	TLPPPPPP
P^  mon	TLPPPPPP
P^  mr	UKPPPPPP
P^  mtr	LTPPPPPP
P^  new	TLPPPPPP
P^  office	UKPPPPPP
P^  olive	UKPPPPPP
P^  open	LTPPPPPP
P^  pack	NVPPPLPP
P^  pad	KUPPPPPP
P^  payday	TLPPPPPP
P^  prof	TLPPPPPP
P^  raw	MUOPPOPP
P^  red	UKPPPPPP
P^  regular	PMPPPTPP
P^  rice	ROPPPPPP
P^  saffola	LTPPPPPP
P^  sage	TLPPPPPP
P^  sahur	UKPPPPPP
P^  salad	OQPPPPPP
P^  salt	NSPPPPPP
P^  saw	ULPPPPPP
P^  scroll	LTPPPPPP
P^  shady	UKPPPPPP
P^  sheet	LVPPPOPP
P^  short	VJPPPPPP
P^  small	TMPPPPPP
P^  soft	KUPPPPPP
P^  soup	IWPPPPPP
P^  sour	WIPPPPPP
P^  steak	LTPPPPPP
P^  sticky	MSPPPPPP
P^  surf	LTPPPPPP
P^  sweet	UKPPPPPP
P^  tall	NNPPPTPP
P^  tea	UKPPPPPP
P^  tricep	TLPPPPPP
P^  tuna	NMUPPPPP
P^  twining	LTPPPPPP
P^  upper	LUPPPPPP
P^  vegetarian	KUPPPPPP
P^  venison	ORPPPPPP
P^  warm	JVPPPPPP
P^  wendy	TLPPPPPP
P^  wholefood	TLPPPPPP
P^  yupdduk	LTPPPPPP
P^  zi	SMPPPPPP
P^  \u591c	VJPPPPPP
P^  \u5988\u5988	UKPPPPPP
P^  \u5c0f\u9f99\u867e	UKPPPPPP
P^  \u663c	UKPPPPPP
P^  \u9ed1	LTPPPPPP
P^  \uc57c\uc2dd	SMPPPPPP
P^ with a	UPPPPLPP
Pa  big	VJPPPPPP
Pa  cafe	LUPPPPPP
Pa  cereal	VJPPPPPP
Pa  cooky	OROPPPPP
Pa  crackling	TLPPPPPP
Pa  crisp	ULPPPPPP
Pa  deep	VJPPPPPP
Pa  double	UJQPOPPP
Pa  extra	VLOPPPPP
Pa  flour	PNRPPPPP
Pa  free	WIPPPPPP
Pa  full	UKPPPPPP
Pa  microwave	LTPPPPPP
Pa  mugful	ULPPPPPP
Pa  nana	LTPPPPPP
Pa  nip	TLPPPPPP
Pa  orange	NTNPPPPP
Pa  papad	PKUPPPPP
Pa  pasta	ULOPPPPP
Pa  pav	PMSPPPPP
Pa  peach	OUKPPPPP
Pa  pickle	VMMPPPPP
Pa  plain	KOWPPPPP
Pa  poached	PVKPPPPP
Pa  potato	MNTPQPPP
Pa  rice	XLMPPPPP
Pa  sausage	QKTPPPPP
Pa  schmear	ULPPPPPP
Pa  second	WLOPNPPP
Pa  sizzling	SMPPPPPP
Pa  sliced	NUMPPPPP
Pa  steaming	TLPPPPPP
Pa  sugar	OLUPPPPP
Pa  ting	LUOPPPPP
Pa  toasted	LQSPPPPP
Pa  waffle	MUNPPPPP
Pa  warm	WKOPPPPP
Palcohol()  #02size	PPPPPTLP
Palcohol()  b	KPPPUPPP
Palcohol()  battered	PNKPWPPP
Palcohol()  cheese	PUPPLPPP
Palcohol()  dry	SPIPTPPP
Palcohol()  iced	VOOPMPPP
Palcohol()  lime	PSQPMPPP
Palcohol()  no	KPPPUPPP
Palcohol()  peach	PNUPNPPP
Palcohol()  syrup	PPKPVPPP
Palcohol() and raisin	PNMPUPPP
Palcohol() comma #w0half	TPPPPMOP
Palcohol() comma white	POTPLPPP
Palcohol() with white	PLUPOPPP
Palcohol-)  #02	UPPPOPLP
Palcohol-)  #exactml	PPPPPLTP
Palcohol-)  black	ONVPMPPP
Palcohol-)  figure	KPPPUPPP
Palcohol-)  lime	PMMPWPPP
Palcohol-)  vodka	POVPKPPP
Palcohol-)  water	POLPVPPP
Palcohol-) and aunitbit	WPPPPIPP
Paunit  #05	NSPPPPPP
Paunit  buttery	TLPPPPPP
Paunit  creamy	UKPPPPPP
Paunit  crisp	MWOPOPPP
Paunit  golden	VMNPPPPP
Paunit  grated	NTOPPPPP
Paunit  hot	KUPPPPPP
Paunit  silken	TMPPPPPP
Paunit  smoky	SNOPPPPP
Paunit  spicy	TLPPPPPP
Paunit  tomato	VMNPPPPP
Paunit  unsweetened	LUPPPPPP
Paunit  warm	LTPPPPPP
Pbean()  #02	PPPPPUKP
Pbean()  #exactg	PPPPPLUP
Pbean()  sweet	PTOPLPPP
Pbean() and sweet	PMPPTPPP
Pbean() comma dried	POLPUPPP
Pbean(-  bean	PNIPYPPP
Pbean(-  sambal	PVPPJPPP
Pbean-)  pita	PLPPTPPP
Pbean-)  rice	PQQPNPPP
Pbread()  #0/001	NOOPUPOP
Pbread()  #01	RPPPPIVP
Pbread()  #02	MPPPQLVP
Pbread()  #02size	POPPONUP
Pbread()  #unititem	PPPPPKVP
Pbread()  #unitslice	PPPPPMTP
Pbread()  #w0half	NOOPONXO
Pbread()  butter	PSOPNPPP
Pbread()  cabbage	PIOPWPPP
Pbread()  chicken	POUPLPPP
Pbread()  egg	PVOPKPPP
Pbread()  peanut	PVNPKPPP
Pbread()  salad	PUPPKPPP
Pbread()  scooped	NNWPLPPP
Pbread() colon #01	OPPPONUP
Pbread() colon #02	OPPPPLUP
Pbread() comma hotdog	PMOPTPPP
Pbread() comma large	OPOPVPNO
Pbread() with avocado	PTMPPPPP
Pbread() with chicken	PLTPPPPP
Pbread() with egg	PMTPOPPP
Pbread() with jam	NTPPOPPP
Pbread(-  butter	PSPPMPPP
Pbread(- and butter	TSOPJPPP
Pbread-)  #01	PPPPPIXP
Pbread-)  #02	OPPPPGZP
Pbread-)  salad	PRPPNPPP
Pbread-) with melted	PMNPVPPP
Pbread-) with tofu	PVJPPPPP
Pbread--  kaya	PPTPLPPP
Pcafe()  #02	OPPPRVIP
Pcafe()  #05	VPNPNPOP
Pcafe()  #unitshot	PPVPPPKP
Pcafe()  #w2	OOVPQNNP
Pcafe()  drink	NPPPSPPP
Pcafe()  less	OPTPMPPP
Pcafe()  medium	PPNPLLZP
Pcafe()  oat	PMOPTPPP
Pcafe()  orange	PPLPTPPP
Pcafe()  regular	NPUPOPNP
Pcafe()  sugarfree	MOVSKPPP
Pcafe()  tea	PLPPUPPP
Pcafe()  unsweetened	OPTPMPPP
Pcafe()  whole	PPUPLPOP
Pcafe() comma black	PNVPMPPP
Pcafe() with milk	NXNPLPPP
Pcafe() with nondairy	PNNPTPPP
Pcafe() with oat	PSOPOPPP
Pcafe() with sugar	OSRPLPPP
Pcafe-)  #02	OPSPTPJP
Pcafe-)  #03	UPPPOPMP
Pcafe-)  #04	MPVPNPOP
Pcafe-)  #unitpump	PPWPPLNP
Pcafe-)  #unitshot	PPRPPPNP
Pcafe-)  #w0half	UPNPPQLP
Pcafe-)  almond	PMUPNPPP
Pcafe-)  bagel	PUPPKPPP
Pcafe-)  banana	PTPPLPPP
Pcafe-)  brewed	UPLPPPPP
Pcafe-)  caramel	PPLPTPPP
Pcafe-)  cherry	PLWPNPPP
Pcafe-)  energy	PPPPMOTP
Pcafe-)  gao	JPRPTPPP
Pcafe-)  hot	LPVPNPPP
Pcafe-)  no	VPOPKPPP
Pcafe-)  nonfat	MPXPLPPP
Pcafe-)  splash	PPPPOUMP
Pcafe-)  sugarfree	NOWOLPPP
Pcafe-)  tall	PPOPNNUP
Pcafe-)  unsweetened	NPNQSPPP
Pcafe-) and a	XPPPPHPP
Pcafe-) comma lowsugar	PPMPTPPP
Pcafe-) with almond	PMTPPPPP
Pcafe-) with milk	PLUPOPPP
Pcafe-) with soy	PIXPPPPP
Pcereal() and honey	PLPPTPPP
Pcereal() with hot	PKWPOPPP
Pcereal() with vegetable	PMTPOPPP
Pcereal-) with 2%	PUMPNPPP
Pcereal-) with nonfat	OWMPMPPP
Pchatter  #exactg	KOPOPVPQ
Pchatter  #exactlb	TPPPPNOP
Pchatter  #exactml	RPPPPLTO
Pchatter  #unitcup	LPOPPRSP
Pchatter  #unitpiece	OPPPPPRO
Pchatter  #unitplate	OPPPPPMT
Pchatter  #w0a	RPOPPONT
Pchatter  #w0shared	LOPPPWNQ
Pchatter  #w0split	KPPPPVOQ
Pchatter  #w0three	RPOPPNUL
Pchatter  #w1size	NOPPPVNP
Pchatter  #w4	QOOOPPTO
Pchatter  #w5	WNPOPNOO
Pchatter  almond	LULPSPPP
Pchatter  aunitbox	TPPPPONP
Pchatter  aunitportion	RPPPPJTP
Pchatter  aunitside	WPPPPMNN
Pchatter  banana	YIOPPPPP
Pchatter  barbecue	SONPOPPP
Pchatter  bibim	OPNPTPPP
Pchatter  black	PONPTPPP
Pchatter  braised	KPUPPPPP
Pchatter  breakfast	VMPPNPPP
Pchatter  broth	NONUPPPP
Pchatter  burger	TJRPPPPP
Pchatter  butter	RMMOUPPP
Pchatter  casserole	KRSPPPPP
Pchatter  cheesecake	VLNPPPPP
Pchatter  chili	TOIPUPPP
Pchatter  chip	VLONQPPP
Pchatter  chopped	POOPSPPP
Pchatter  coffee	LWMPPPPP
Pchatter  cooked	ONSPRPPP
Pchatter  cucumber	JVPPPPPP
Pchatter  dip	VONOOPPP
Pchatter  dry	PSLPRPPP
Pchatter  eggnog	LTPPPPPP
Pchatter  energy	MOOOPRRP
Pchatter  fat	MPOOTPPP
Pchatter  fried	UKQPOPPP
Pchatter  gherkin	ULOPPPPP
Pchatter  green	MRKPVPPP
Pchatter  grilled	MTQPOPPP
Pchatter  hot	VJOPQPPP
Pchatter  iced	KRQPRPPP
Pchatter  icing	KUNRPPPP
Pchatter  jo	ULOPPPPP
Pchatter  juice	UNMPPPPP
Pchatter  karak	ULPPPPPP
Pchatter  kimchi	UNLPSPPP
Pchatter  krispykreme	LUPPPPPP
Pchatter  little	RPPPPNPP
Pchatter  lowsugar	PPJPVPPP
Pchatter  made	NPPPRPPP
Pchatter  matcha	TLPPPPPP
Pchatter  meal	UPPPKPPP
Pchatter  milk	UMUOLPPP
Pchatter  minestrone	LTPPPPPP
Pchatter  mini	JXPPPOPP
Pchatter  mom	LPPPTPPP
Pchatter  munchy	UKPPPPPP
Pchatter  mustard	WMNNPPPP
Pchatter  oyster	WKOOPPPP
Pchatter  papaya	LPSPQPPP
Pchatter  pea	ROPPPPPP
Pchatter  peach	TLSPMPPP
Pchatter  pepperoni	QOWPIPPP
Pchatter  pie	VLPOOPPP
Pchatter  portion	NPPPPPSP
Pchatter  pumpkin	KOVPPPPP
Pchatter  quinoa	PULPPPPP
Pchatter  ramen	TLPPPPPP
Pchatter  rice	KTOPQPPP
Pchatter  roasted	NRTPMPPP
Pchatter  salmon	IXMPSPPP
Pchatter  salted	OPLPUPPP
Pchatter  scoop	MPPPROSP
Pchatter  slice	KPPPNTSP
Pchatter  smoked	NRNPRPPP
Pchatter  spicy	TQLPQPPP
Pchatter  stuffed	LUPPPPPP
Pchatter  toast	TONOQPPP
Pchatter  was	UOPPMPPP
Pchatter  watermelon	LSMPUPPP
Pchatter  whole	JOQPQSQP
Pchatter  wing	SMOPQPPP
Pchatter comma #01	OPPPPMUP
Pchatter comma #02	SOPPPMRP
Pchatter stop #w0half	PPPPPOLV
Pchatter stop #w0two	PPPPPOTN
Pchatter with aunitbowl	LPPPPVPP
Pchatter with aunitpinch	VPPPPJPP
Pchatter with granola	PSMPPPPP
Pchatter with mango	PTLPPPPP
Pchatter with milk	OKXPOPPP
Pchatter with oil	OPMPVPPP
Pchatter with olive	OTMPPPPP
Pcheese()  #01	PPPPONSP
Pcheese()  #exactg	OPPPONTO
Pcheese()  #w0half	RPNPONUN
Pcheese()  added	VPPPJPPP
Pcheese()  cracker	PRSPLPPP
Pcheese()  dressing	PPTPLPPP
Pcheese()  fig	PTNPOPPP
Pcheese()  filled	JPPPVPPP
Pcheese()  flavored	KPPPUPPP
Pcheese()  guacamole	PPSPMPPP
Pcheese()  mike	OPTPMPPP
Pcheese()  salad	PJPPWPPP
Pcheese()  slice	PPPPWOJP
Pcheese()  strawberry	PLOPUPPP
Pcheese()  tea	PTPPLPPP
Pcheese() comma #w0half	OPPPPPKW
Pcheese() with a	JPPPTRPP
Pcheese(-  cheese	POKPXPPP
Pcheese-)  dip	PNOPSPPP
Pcheese-) comma hard	PPKPVPPP
Pcured()  #02	PPPPONSP
Pcured()  #exactg	PPPPPKVO
Pcured()  avocado	PLPPTPPP
Pcured()  butter	PPSPMPPP
Pcured()  gruyere	PPLPTPPP
Pcured()  neep	PUOPMPPP
Pcured()  sauerkraut	OTRPKPPP
Pcured() comma cheese	PTPPLPPP
Pcured() with a	KPPPPVPP
Pcured-) and egg	PKPPUPPP
Pcured-) with a	QPPPSLPP
Pdetail  #05	NOOPOPPU
Pdetail  #exactg	SPPPPNSM
Pdetail  #w0half	NPVPPMOP
Pdetail  a	NOPPQPSP
Pdetail  added	LPPPUPPP
Pdetail  apple	MSNPRPPP
Pdetail  beansprout	PSOPMPPP
Pdetail  black	PKNPWPPP
Pdetail  bread	UNPPMPPP
Pdetail  by	LPPPTPPP
Pdetail  cabbage	OKSPSPPP
Pdetail  carrot	QMLPVPPP
Pdetail  cherry	PKNPWPPP
Pdetail  corn	PMOPUPPP
Pdetail  egg	LUPNQPPP
Pdetail  for	UPPPLPPP
Pdetail  fresh	NVOPNPPP
Pdetail  fried	PWKPOPPP
Pdetail  green	PKNPYPOP
Pdetail  hot	RMQOQPPP
Pdetail  iced	NOXRJPPP
Pdetail  juice	WPPPIPPP
Pdetail  l	OPOPNPUP
Pdetail  large	PPMPMPWP
Pdetail  m	VPNPLPPP
Pdetail  mango	MVMPQPPP
Pdetail  oat	OOOPSPPP
Pdetail  only	MPPPSPPP
Pdetail  peach	PPNPRPPP
Pdetail  peanut	PRJPTPPP
Pdetail  pork	PSFPWPPP
Pdetail  red	NRLPTPPP
Pdetail  rice	PLRPRPPP
Pdetail  sesame	PQKPUPPP
Pdetail  soup	KSTPOPPP
Pdetail  soy	PNKPWPPP
Pdetail  sweet	NMNPXPPP
Pdetail  tofu	OSKPTPPP
Pdetail  tomato	PMPPTPPP
Pdetail  trimmed	MPMPVPPP
Pdetail  turkey	VLPPOPPP
Pdetail  vanilla	PPLPTPPP
Pdetail  water	VMLPQPPP
Pdetail  weight	UPOPMPPP
Pdetail  white	OPJPWPPP
Pdetail and white	NPMPUPPP
Pdetail colon nonfat	PPMPTPPP
Pdetail comma #exactg	LPPPPPVM
Pdetail comma black	PPLPTPPP
Pdetail comma caramel	SMPPPPPP
Pdetail comma diet	PPOPQPPP
Pdetail comma medium	PPNPTOOP
Pdetail comma peeled	PPLPUPPP
Pdetail comma prepared	LPOPUPPP
Pdetail comma skinless	PPNQRPPP
Pdetail comma thin	OPTPNPOO
Pdetail stop #exactg	PPPPPNUO
Pdetail stop milk	PKPPUPPP
Pdetail with butter	PRKPTPPP
Pdetail with oil	PNMPUPPP
Pdetail with whole	PMMPXOPP
Pdish()  #02	NPPPRKUP
Pdish()  #03	OPPPMLXP
Pdish()  #05	UPPPMPNP
Pdish()  #exactg	RPPPOMSP
Pdish()  #unitbowl	PPPPPTIS
Pdish()  #unititem	TPPPPLPP
Pdish()  #w0half	QPVPOLQO
Pdish()  #w1	KPPPOOWP
Pdish()  #w2	OOOPLSTP
Pdish()  chicken	PQMPQPPP
Pdish()  fried	PULPOPPP
Pdish()  garlic	PUOPLPPP
Pdish()  item	VPPPMPNP
Pdish()  lamb	PNVPLPPP
Pdish()  mini	SONPKPTP
Pdish()  plate	NPPPWOLP
Pdish()  pork	PPVPKPPP
Pdish()  regular	OPKPMO\\P
Pdish()  restaurant	TPPPLPPP
Pdish()  rice	SPTPIPPP
Pdish()  salad	PSPPMPPP
Pdish()  salmon	MSTPMPPP
Pdish()  simmered	TPPPMPPP
Pdish()  skewer	SPPPMPPP
Pdish()  skinless	OOOVMPPP
Pdish()  small	SPRPLNSO
Pdish()  spicy	LPVPNPPP
Pdish()  tuna	POUPLPPP
Pdish() and fried	OUMPOPPP
Pdish() and rice	PUPPLPPP
Pdish() comma beef	POLPUPPP
Pdish() comma georgia	UPNPNPPP
Pdish() comma no	JPPPWPPP
Pdish() comma tomato	PUOPLPPP
Pdish() comma topped	KPPPUPPP
Pdish() with a	KPPPOVPP
Pdish() with bean	PNMPVPPP
Pdish() with cheese	PYLPKPPP
Pdish() with chickpea	PMTPOPPP
Pdish() with curtido	MUOPPPPP
Pdish() with custard	OLUPPPPP
Pdish() with dal	TKQPPPPP
Pdish() with extra	KQOPUPPP
Pdish() with fried	PWJPPPPP
Pdish() with lettuce	PTMPPPPP
Pdish() with pickled	PJVPPPPP
Pdish() with salad	PWKPNPPP
Pdish(-  bhaat	PTRPJPPP
Pdish(-  chicken	PNLPWPPP
Pdish(-  dal	OLLPXPPP
Pdish(-  dry	PPUPKPPP
Pdish(-  jalebi	PTPPLPPP
Pdish(-  omelette	PUPPKPPP
Pdish(-  rice	PRTPJPPP
Pdish(-  toast	PSSPJPPP
Pdish(- and cheese	PLPPUPPP
Pdish(- and potato	PUPPKPPP
Pdish(- and vegetable	PTTPHPPP
Pdish-)  #02	NPPPNSSP
Pdish-)  #03	TPPPNMQP
Pdish-)  #04	TPPPMPPP
Pdish-)  #w0half	POUPOLPO
Pdish-)  #w0split	PPPPOPNS
Pdish-)  air	MTPPOPPP
Pdish-)  baguette	PNPPSPPP
Pdish-)  box	OPPPUPMP
Pdish-)  brown	OKWPOPPP
Pdish-)  cooked	WPKPOPPP
Pdish-)  dry	LPUPOPPP
Pdish-)  edamame	PVKPOPPP
Pdish-)  egg	PSSPJPPP
Pdish-)  falafel	POSPNPPP
Pdish-)  figure	UOPPMPPP
Pdish-)  fishcake	PVMPMPPP
Pdish-)  frozen	YNKPOPPP
Pdish-)  ginger	PVNPLPPP
Pdish-)  homemade	SOQPMPPP
Pdish-)  jacket	PLPPTPPP
Pdish-)  kale	PMUPOPPP
Pdish-)  leftover	RPNPPPPP
Pdish-)  mac	PWPPIPPP
Pdish-)  meal	JPPPVPPP
Pdish-)  milk	PNOPSPPP
Pdish-)  miso	PWLPMPPP
Pdish-)  no	UPOPMPPP
Pdish-)  noodle	OLPPUPPP
Pdish-)  pasta	PKPPUPPP
Pdish-)  peda	POWPKPPP
Pdish-)  plate	SPOPTOLP
Pdish-)  potato	PNWPKPPP
Pdish-)  raita	PSOPOPPP
Pdish-)  ready	VOOPLPPP
Pdish-)  regular	PPLPONWP
Pdish-)  rice	PSKPSPPP
Pdish-)  salad	PONPRPPP
Pdish-)  salmon	POJPXPPP
Pdish-)  set	IOOPZPPP
Pdish-)  skinless	MOOWNPPP
Pdish-)  steamed	LNWPOPPP
Pdish-)  tuna	PQRPNPPP
Pdish-)  vegetable	SPSPKPPP
Pdish-)  white	MPVPMPPP
Pdish-)  zi	UNOPNPPP
Pdish-) and a	MPPPPTPP
Pdish-) colon #02	NPOPPVNP
Pdish-) comma #02	NPPPPUNP
Pdish-) comma a	OPPPOLVP
Pdish-) comma bean	PMSPPPPP
Pdish-) comma glutinous	PMSPPPPP
Pdish-) comma ingredient	TPNPOPPP
Pdish-) comma no	MPPPSPPP
Pdish-) comma small	OPOPONOV
Pdish-) comma steamed	OKWPNPPP
Pdish-) with bamboo	PVJPPPPP
Pdish-) with chai	PLTPPPPP
Pdish-) with cheese	PLPPTPPP
Pdish-) with consomme	NUMPPPPP
Pdish-) with cook	MPNPUPPP
Pdish-) with corn	PSMPPPPP
Pdish-) with cranberry	PMUPOPPP
Pdish-) with extra	VQLPMPPP
Pdish-) with fried	PYIPOPPP
Pdish-) with garlic	PULPPPPP
Pdish-) with grilled	PMTPPPPP
Pdish-) with light	PPKPVPPP
Pdish-) with orange	PSMPPPPP
Pdish-) with pepper	PKUPPPPP
Pdish-) with sesame	PTMPPPPP
Pdish-) with soy	PXIPOPPP
Pdish-) with tomato	OMVPNPPP
Pdish-) with up	VPMPMPPP
Pdish--  ayam	PWPPIPPP
Pdish--  dry	PPWPIPPP
Pdish--  mutton	PPTPLPPP
Pdish--  rice	PUPPKPPP
Pdish--  vegetable	PPTPLPPP
Pdish-- and pea	PIPPXPPP
Pdish-- with chicken	PPUPKPPP
Pdish-- with egg	PSPPMPPP
Pdrink()  can	OPPPLPUP
Pdrink()  chestnut	OPKPWPPP
Pdrink()  coconut	PNVPLPPP
Pdrink()  cracker	PLPPTPPP
Pdrink()  iced	OLKP[PPP
Pdrink()  key	PPUPKPPP
Pdrink()  lowsugar	OPUPLPPP
Pdrink()  small	PPPPLPUP
Pdrink()  strawberry	PLMPWPPP
Pdrink()  watermelon	POVPKPPP
Pdrink()  zero	MNPPUPPP
Pdrink() and a	UPPPPKPP
Pdrink-)  boiled	UPLPPPPP
Pdrink-)  cherry	PMNPUPPP
Pdrink-)  mango	PMVPMPPP
Pdrink-)  sweet	NOUPMPPP
Pdrink-)  zero	LPMPWPPP
Pdrink-) and a	TPPPPLPP
Pdrink-) comma not	IPSPTPPP
Pdrink-) with lemon	PMTPPPPP
Pegg()  #01	OPPPPKVP
Pegg()  #exactg	PPPPPVKP
Pegg()  #w0half	OPPPUQLP
Pegg()  cheese	PLPPTPPP
Pegg()  cracked	UPOPMPPP
Pegg()  fried	NMNPWPPP
Pegg()  gravy	PPJPVPPP
Pegg()  ham	PRLPRPPP
Pegg()  masin	OONPTPPP
Pegg() and cheddar	PMRPRPPP
Pegg() and feta	PULPOPPP
Pegg() with arugula	PSMPPPPP
Pegg() with cheese	PNNPTPPP
Pegg() with ham	PTLPPPPP
Pegg(-  egg	QOKPUPPP
Pegg-)  #unitslice	PPPPPXHP
Pegg-)  bacon	PMUPNPPP
Pegg-)  pork	PLOPUPPP
Pegg-)  toast	PUOPLPPP
Pegg-)  yolk	NPLPWPPP
Pegg-) and bacon	PLOPTPPP
Pegg-) and roasted	PJPPVPPP
Pegg-) comma cooked	TPQPLPPP
Pegg-) comma scrambled	PPLPTPPP
Pegg-) with spinach	PXIPOPPP
Penergy  #exactg	TPPPPLPP
Pfat()  flavored	KPPPUPPP
Pfat()  marmite	PTPPLPPP
Pfat-)  shrimp	PLNPVPPP
Pfigure  day	OPNPSPPP
Pfigure  figure	KVPPPPPP
Pfigure  layer	LPPPUPPP
Pfigure  topping	ISUOQPPP
Pfish()  #w2	OOOPUONP
Pfish()  avocado	PJNPXPPP
Pfish()  boil	KPPPUPPP
Pfish()  brown	PXMPLPPP
Pfish()  corn	PJOPWPPP
Pfish()  cracker	PMPPTPPP
Pfish()  cucumber	PLRPRPPP
Pfish()  green	PORPOPPP
Pfish()  potato	PSOPNPPP
Pfish()  salad	PNOPTPPP
Pfish()  spread	JPPPVPPP
Pfish()  sweet	PUOPLPPP
Pfish()  teriyaki	OPNPTPPP
Pfish()  tomato	PPLPTPPP
Pfish()  tuna	PNLPVPPP
Pfish() and avocado	PLPPTPPP
Pfish() with aunitbed	TPPPPLPP
Pfish() with basil	POLPVPPP
Pfish() with bread	PLOPUPPP
Pfish() with lemon	OPNPUPPP
Pfish-)  chili	PSSPJPPP
Pfish-)  flavored	TPNPOPPP
Pfish-) comma papadum	PJVPPPPP
Pfish-) with a	MPPPPSPP
Pfood1  #02	UOPPPNOP
Pfood1  a	LPPPTQPP
Pfood1  feta	PPKPVPPP
Pfood1  roasted	PPUPLPPP
Pfood1  vanilla	POMPTPPP
Pfood2  #exactg	QPPPOMTO
Pfood2  burrito	UKPPPPPP
Pfood2  egg	RKVPMPPP
Pfood2  from	SPPPNPPP
Pfood2  grape	WHPPQPPP
Pfood2  light	TLPPPPPP
Pfood2  man	OPPPQPPP
Pfood2  milk	PNLPVPPP
Pfood2  mushroom	PRKPSPPP
Pfood2  only	IPOPYPPP
Pfood2  pea	OPLPUPPP
Pfood2  pork	NQMPTPPP
Pfood2  rice	PMNPUPPP
Pfood2  round	TPPPLPPP
Pfood2  seed	PPMPTPPP
Pfood2  side	MPPPTPPP
Pfood2  vanilla	PONPTPPP
Pfood2 comma #02	SPPPPJSP
Pfood2 with blanket	MONPWPPP
Pfood2 with horseback	LPPPTPPP
Pfood2 with milk	PLVPOPPP
Pfood3  #01	QPPPRTIP
Pfood3  #02	OPRPTNMP
Pfood3  #03	TPPPPONP
Pfood3  #05	PPOPSPNP
Pfood3  #unitcup	UPPPPKQP
Pfood3  #w2	OOPPUNOP
Pfood3  bacon	SLNSPPPP
Pfood3  barbecue	OPKPVPPP
Pfood3  bean	NOJPXPPP
Pfood3  berry	ULPPPPPP
Pfood3  bowl	PPPPUNOO
Pfood3  butter	PTQPKPPP
Pfood3  chicken	PMMPVPPP
Pfood3  filled	UPPPLPPP
Pfood3  lou	PPMPSPPP
Pfood3  made	UPPPKPPP
Pfood3  potato	PTLPPPPP
Pfood3  soy	PJNPXPPP
Pfood3  style	HPPPXPPP
Pfood3  sugarfree	KPRPSPPP
Pfood3  tomato	PPLPTPPP
Pfood3  zucchini	PPTPLPPP
Pfood3 colon #01	OPPPULOP
Pfood3 comma #w0half	NPPPPPUN
Pfruit()  #01size	PPPPONTP
Pfruit()  #02	TPPPMOQP
Pfruit()  #03	NPPPNUPP
Pfruit()  #04	RPPPKQSP
Pfruit()  #exactkg	IPPPOPYO
Pfruit()  #exactlb	LPPPOPUP
Pfruit()  blueberry	PSPPMPPP
Pfruit()  chocolate	POMPUPPP
Pfruit()  cinnamon	PJPPVPPP
Pfruit()  cream	POKPVPPP
Pfruit()  dressing	PPMPTPPP
Pfruit()  drink	LPPPTPPP
Pfruit()  energy	PPPPORKS
Pfruit()  figure	VOPPLPPP
Pfruit()  guava	PMPPTPPP
Pfruit()  honey	PTQPKPPP
Pfruit()  jam	OIKP]PPP
Pfruit()  jelly	PNMPVPPP
Pfruit()  juice	PNMPUPPP
Pfruit()  kinako	OUPPKPPP
Pfruit()  kiwi	PVNPLPPP
Pfruit()  latte	PVPPJPPP
Pfruit()  lime	PMMPVPPP
Pfruit()  mango	PNLPWPPP
Pfruit()  parmesan	PLQPSPPP
Pfruit()  peel	LPOPUPPP
Pfruit()  salad	PLNPVPPP
Pfruit()  salsa	PKNPWPPP
Pfruit()  sambar	PMPPSPPP
Pfruit()  season	UPPPKPPP
Pfruit()  shortcake	OPNPSPPP
Pfruit()  soda	PPLPTPPP
Pfruit()  strudel	OPMPTPPP
Pfruit()  syrup	PQMPRPPP
Pfruit()  tea	OKNPXPPP
Pfruit()  vibe	NPOPTPPP
Pfruit()  vodka	PMPPTPPP
Pfruit()  walnut	PNNPTPPP
Pfruit()  watermelon	PTQPLPPP
Pfruit()  \u5473	OPNPTPPP
Pfruit() and honey	PNPPRPPP
Pfruit() and mango	PKQPUPPP
Pfruit() colon #01	NPPPOMWP
Pfruit() colon #exactg	PPPPPPTL
Pfruit() comma energy	PPPPPVKP
Pfruit() comma fresh	PPTPLPPP
Pfruit() comma frozen	OOTPNPPP
Pfruit() comma short	TONPOPPP
Pfruit() comma simple	UPMPNPPP
Pfruit() comma skinon	SPRPKPPP
Pfruit() comma sliced	UPLPOPPP
Pfruit() with lime	OUMPPPPP
Pfruit() with sour	OUMPOPPP
Pfruit-) with juice	OOUPMPPP
Pgrain()  #exactg	RPPPOMNU
Pgrain()  #unitbowl	PPPPPLWO
Pgrain()  #w0half	OPRPRKVL
Pgrain()  been	KPVPOPPP
Pgrain()  cooked	NOVPMPPP
Pgrain()  ezme	NTOPOPPP
Pgrain()  milk	PLMPWPPP
Pgrain()  noodle	POGPZPPP
Pgrain()  salad	PJPPVPPP
Pgrain()  small	OPOPNOVO
Pgrain()  tomato	PTNPNPPP
Pgrain()  uncooked	LPVPOPPP
Pgrain()  wine	OOKPVPPP
Pgrain() comma cooked	PPUPKPPP
Pgrain() with a	UPPPOLPP
Pgrain() with cold	NOSPPPPP
Pgrain() with mushroom	PJOPVPPP
Pgrain() with raisin	PMOPUPPP
Pgrain() with tuna	PUKPPPPP
Pgrain(-  rice	PRLPSPPP
Pgrain-)  #01	PPPPPKUP
Pgrain-)  #unitbowl	PPPPPNUM
Pgrain-)  #w1	MPPPPPSP
Pgrain-)  chicken	PVNPLPPP
Pgrain-)  cooked	LPUPOPPP
Pgrain-)  sausage	PMMPVPPP
Pgrain-) comma baked	OPKPUPPP
Pgrain-) comma cooked	PPWPIPPP
Pgrain-) comma long	MPMPVPPP
Pgrain-) comma short	MPNPUPPP
Pgrain-) comma white	PPLPTPPP
Pgrain-) with carrot	PNNPTPPP
Pgrain-) with tomato	PNNPUPPP
Pmeasure  #03	NPOPVPMP
Pmeasure  #w1	TPPPPNNP
Pmeasure  apple	TMNPQPPP
Pmeasure  bowl	OMOOMRSS
Pmeasure  bread	MUPPOPPP
Pmeasure  cheese	VKSPMPPP
Pmeasure  coated	UPOPLPPP
Pmeasure  cold	SMPPPPPP
Pmeasure  crust	NOOPVPPP
Pmeasure  egg	PPJPVPPP
Pmeasure  energy	MQPPPOTP
Pmeasure  ginger	PSRPKPPP
Pmeasure  oat	PQMPSPPP
Pmeasure  plate	POPPNNQT
Pmeasure  potato	ULRONPPP
Pmeasure  regular	PTPPPLPP
Pmeasure  small	SPPPRQLO
Pmeasure  sweet	MSPPPPPP
Pmeasure  tea	SKPPSPPP
Pmeasure  up	KPPPUPPP
Pmeasure  vanilla	PPVPJPPP
Pmeasure  white	PNJPXPPP
Pmeasure comma cracker	NVMPOPPP
Pmeasure with cheese	PLTPPPPP
Pmeat()  #05	NPPPNPTP
Pmeat()  #unitbowl	PPPPPUKP
Pmeat()  #unitcup	PPPPPULP
Pmeat()  #unitpiece	PPPPPIWP
Pmeat()  #unitslice	PPPPPKUP
Pmeat()  all	LPVPNPPP
Pmeat()  avocado	PLPPTPPP
Pmeat()  cabbage	PTPPLPPP
Pmeat()  carrot	PQRPMPPP
Pmeat()  chip	PTPPLPPP
Pmeat()  clear	NPOPTPPP
Pmeat()  cutlet	NPKPWPPP
Pmeat()  dinner	KPPPUPPP
Pmeat()  filling	WPOPLPPP
Pmeat()  flavored	JPPPVPPP
Pmeat()  hot	PMNPTPPP
Pmeat()  roti	PUPPKPPP
Pmeat()  shank	PPLPUPPP
Pmeat()  shio	PSSPJPPP
Pmeat()  skinless	OPPULPPP
Pmeat()  slice	PPOPUNOP
Pmeat()  small	PPPPOLUP
Pmeat()  spinach	PKPPUPPP
Pmeat()  tomato	PMMPVPPP
Pmeat()  vegetable	PMPPTPPP
Pmeat()  yolk	OPUPLPPP
Pmeat() and chive	POMPTPPP
Pmeat() and pork	PPKPUPPP
Pmeat() and potato	PKPPUPPP
Pmeat() comma skinon	PPMPTPPP
Pmeat() comma vegetable	PKOPWPPP
Pmeat(-  no	UOPPLPPP
Pmeat-)  #01	PPPPOKWP
Pmeat-)  #02	PPPPOF\\P
Pmeat-)  #exactg	PPPPONTO
Pmeat-)  #unitpiece	PPPPPLUP
Pmeat-)  baked	LTSPNPPP
Pmeat-)  chicken	PNNPTPPP
Pmeat-)  mcdonald	LPPPUPPP
Pmeat-)  red	NPUPMPPP
Pmeat-)  rice	PJOPWPPP
Pmeat-)  roasted	NSQPNPPP
Pmeat-) comma coated	NPJPZPPP
Pmeat-) comma from	KPRPRPPP
Pmeat-) comma grilled	OPTPMPPP
Pmeat-) with hot	NKSPTPPP
Pmeat-) with rice	PMOPUPPP
Pmilk()  banana	PUPPKPPP
Pmilk()  ice	PPKPUPPP
Pmilk()  sugar	PRSPLPPP
Pmilk() comma nonfat	PPTPLPPP
Pmilk(-  milk	ORMOUOOO
Pmilk-)  #exactml	PPPPPLTP
Pmilk-) colon 2%	OONPTPPP
Pmilk-) comma unsweetened	OPVPLPPP
Pmilk-) comma whole	NPMPVPOP
Pnut()  #03	OPPPOOSP
Pnut()  broth	PPLPTPPP
Pnut()  curry	POMPUPPP
Pnut()  stirfry	PLPPTPPP
Pnut()  sugar	PPLPTPPP
Pnut() comma dry	PLTPPPPP
Pnut(-  butter	QOMPTPPP
Pnut-)  pork	POLPUPPP
Ppotato()  #exactg	PPPPPLUP
Ppotato()  a	TPPPLPPP
Ppotato()  energy	PPPPPPLT
Ppotato()  icecream	PPKPUPPP
Ppotato-)  #01	PPPPPTLP
Ppotato-)  bean	PTOPNPPP
Ppotato-) comma fresh	OPMPVPPP
Ppotato-) comma from	OPMPTPPP
Ppotato-) with gravy	PTPPMPPP
Psandwich()  animal	NPUPMPPP
Psandwich()  beef	PPTPMPPP
Psandwich()  combo	MPPPSPPP
Psandwich()  crisp	OTOPMPPP
Psandwich()  grilled	OKVPPPPP
Psandwich()  jr	MNNPWPPP
Psandwich()  meal	LPPPTPPP
Psandwich()  medium	SPRPLUJP
Psandwich()  no	MPUPNPPP
Psandwich()  pita	PNLPVPPP
Psandwich()  sixinch	OPOPMOUP
Psandwich() comma beef	PNUPLPPP
Psandwich() comma fastfood	OPLPUPPP
Psandwich() comma small	ONVPPOOO
Psandwich() with wheat	OPLPVPPP
Psandwich() with white	PPJPWPPP
Psandwich(- with cheese	PNVPLPPP
Psandwich-)  combo	OPPPRPPP
Psandwich-)  corn	PUQPKPPP
Psandwich-)  iced	PTMPOPPP
Psandwich-)  meal	HPPPYPPP
Psandwich-)  no	MPUPMPPP
Psandwich-)  small	PQOPPTLP
Psandwich-) comma #w0half	NPPPOPUO
Psandwich-) comma no	SPPPMPPP
Psandwich-) with barbecue	PMTPPPPP
Psandwich-) with biscuit	NONPUPPP
Psandwich-) with pickle	PLUPPPPP
Psandwich-) with wholemeal	OOTPNPPP
Psandwich-- with sub	PPTPMPPP
Psauce()  #01	PPPPPTLP
Psauce()  #02	RPPPOTKP
Psauce()  chicken	PPGPYPPP
Psauce()  dressing	PPMPTPPP
Psauce()  ghee	PTPPMPPP
Psauce()  glazed	ONNPUPPP
Psauce()  lemon	PSMPPPPP
Psauce()  pea	PKPPUPPP
Psauce()  rice	PMMPVPPP
Psauce()  rioja	PMNPVPPP
Psauce()  scooped	WPOPKPPP
Psauce()  small	PPPPOUJS
Psauce()  wheat	PPMPTPPP
Psauce() and roasted	PLPPTPPP
Psauce() with a	MPPPOUPP
Psauce(- and half	POMPUPPP
Psauce-)  #02	NPPPOUNP
Psauce-)  #unitslice	PPPPPSKS
Psauce-)  rice	PTRPJPPP
Psauce-) and onion	PLKPYPPP
Psauce-) with a	TPPPPMPP
Pseller  #03	LPPPOQUP
Pseller  #04	MPPPVPOP
Pseller  #05	NOOOWOOO
Pseller  #unitpiece	OPPPUPLP
Pseller  #w0half	NPPPPMWO
Pseller  barbecue	ONMPVPPP
Pseller  chicken	POJPWPPP
Pseller  figure	LOPPUPPP
Pseller  mini	OLOPTROP
Pseller  no	LPPPUPPP
Pseller  regular	PPNPUNOP
Pseller  sixinch	PPPPUOMP
Pseller  small	JQPPWRMP
Pshake()  #exactg	OPPPUPMP
Pshake()  banana	PNVPMPPP
Pshake(-  milk	PTPPLPPP
Pshake-)  #exactg	OPPPXOJP
Pshake-)  caramel	PPSPMPPP
Pshake-)  chocolate	OOWPKPPP
Pshake-)  strawberry	PMTPOPPP
Pshake-) comma chocolate	OMTPOPPP
Pshake-) with whole	OPNPUOPP
Psnack()  #03	NPPPOOTP
Psnack()  cheddar	PMOPTPPP
Psnack()  cheese	PQUPIPPP
Psnack()  chicken	PNWPKPPP
Psnack()  corn	PMVPMPPP
Psnack() with nut	PMOPSPPP
Psnack() with peanut	PRNPPPPP
Psnack(-  salad	PPXPHPPP
Psnack-)  avocado	PROPOPPP
Psnack-)  chipotle	OPVPLPPP
Psnack-)  pack	OPOPNPTP
Psnack-)  tomato	PKWPOPPP
Psnack-) comma salted	PPMPSPPP
Psnack-- and vinegar	POLPVPPP
Psoup()  #unititem	PPPPPVJP
Psoup()  boiled	QVKPNPPP
Psoup()  bowl	OPPPTPNP
Psoup()  level	MPWPMPOP
Psoup()  noodle	UORPJPPP
Psoup()  rice	PTQPKPPP
Psoup()  soup	WQNRHPPP
Psoup()  spicy	OLYPKPPP
Psoup()  \u8d70\u8471	LOOWNPPP
Psoup() comma beef	PLUPNPPP
Psoup() with bean	PNRPPPPP
Psoup() with clam	PKVPPPPP
Psoup() with rice	OLVPPPPP
Psoup() with sliced	PLUPPPPP
Psoup(-  noodle	QOWPJPPP
Psoup-)  #01	PPPPPWIP
Psoup-)  #02	QPPPPSLP
Psoup-)  #w0half	OPMPPXPM
Psoup-)  ayam	PNLPVPPP
Psoup-)  chicken	PQTPKPPP
Psoup-)  cup	OPPPLPUP
Psoup-)  dry	ONUPNPPP
Psoup-)  energy	PPPPPMTP
Psoup-)  lobster	PMMPVPPP
Psoup-)  rice	PSPPMPPP
Psoup-)  soup	NMNPWPPP
Psoup-)  spice	ONVPMPPP
Psoup-)  steamed	PULPPPPP
Psoup-)  tomato	PMWPLPPP
Psoup-) comma egg	PMUPOPPP
Psoup-) with a	OPPPOSPP
Psoup-) with ajitama	PKVPPPPP
Psoup-) with corn	PLTPPPPP
Psoup-) with fishcake	PMSPPPPP
Psoup-) with fried	PKUPPPPP
Psoup-) with nasi	PMSPPPPP
Psoup-) with shrimp	PNSPOPPP
Psoup--  soup	QPUPKPPP
Pspice()  beef	PPJPVPPP
Pspice()  chicken	PNJPXPPP
Pspice()  level	PPMPUPOP
Pspice()  mayonnaise	PPIPXPPP
Pspice()  pork	PPLPTPPP
Pspice()  raisin	PNMPTPPP
Pspice()  rice	PLKPYPPP
Pspice()  tea	OLOPUPPP
Pspice()  tofu	PPKPUPPP
Pspice() with bread	OVLPOPPP
Pspice-)  beer	PNMPUPPP
Psugar()  #02	OPPPPSKT
Psugar()  butter	PMNPUPPP
Psugar()  energy	KPQPTPOQ
Psugar()  iced	MNMVRPPP
Psugar()  roasted	PNNPUPPP
Psugar()  soaked	TLPPPPPP
Psugar()  toast	PKPPUPPP
Psugar()  yoajung	UOPPLPPP
Psugar() with a	MPPPWLPP
Psugar() with cake	UONPNPPP
Psugar() with wheat	PPSPNPPP
Psugar-)  lavosh	OTOPNPPP
Psweet()  #0/001	UOPPMPOP
Psweet()  #01	PPPPPKUP
Psweet()  #02	TPPPNMQP
Psweet()  #w0half	OPPPOOUO
Psweet()  anko	POTPMPPP
Psweet()  banana	PNJPWPPP
Psweet()  bangkit	MOOPTPPP
Psweet()  big	PPPPVOKP
Psweet()  blueberry	PMVPNPPP
Psweet()  brew	PMPPSPPP
Psweet()  caramel	PPWPIPPP
Psweet()  chocolate	PMVPLPPP
Psweet()  cold	PMMPVPPP
Psweet()  crumble	UMMPRPPP
Psweet()  double	POLPVPPP
Psweet()  dripping	SPPPMPPP
Psweet()  energy	PPPPPPVK
Psweet()  finger	NPOPVPNP
Psweet()  flake	PPOPRPPP
Psweet()  homemade	UOPPLPPP
Psweet()  jam	PUOPKPPP
Psweet()  mini	OOQPJPWP
Psweet()  pack	OPPPVPKP
Psweet()  pepper	PPMPSPPP
Psweet()  protein	NOOPTPPP
Psweet()  red	NNVPNPPP
Psweet()  shell	MPPPTPPP
Psweet()  single	UPPPKPPP
Psweet()  small	OPOPMMYP
Psweet()  sour	OPMPTPPP
Psweet()  stick	OPOPTPNP
Psweet()  strawberry	PMUPNPPP
Psweet()  top	HPPPXPPP
Psweet()  topping	JPOPVPPP
Psweet()  watermelon	PMTPOPPP
Psweet()  white	POVPJPPP
Psweet() and salt	PPMPSPPP
Psweet() and salty	OOLPVPPP
Psweet() comma chocolate	PKUPQPPP
Psweet() comma energy	PPPPPNUN
Psweet() comma lentil	PNNPSPPP
Psweet() comma mini	OPVPPNNP
Psweet() comma pistachio	PMTPOPPP
Psweet() comma plain	ONWPMPPP
Psweet() comma vanilla	PPMPSPPP
Psweet() with aunitcup	UPPPPMOP
Psweet() with bath	TPNPOPPP
Psweet() with chocolate	PQJPUPPP
Psweet() with custard	NQRPPPPP
Psweet() with lemon	PTMPPPPP
Psweet() with milk	PUMPOPPP
Psweet() with nutella	PMSPPPPP
Psweet() with strawberry	PSMPPPPP
Psweet() with syrup	OSNPPPPP
Psweet() with walnut	NNTPOPPP
Psweet(-  almond	PPTPLPPP
Psweet(-  oreo	PPTPLPPP
Psweet(-  tea	PUPPKPPP
Psweet-)  #01	OPPPOJYP
Psweet-)  #02	VPPPPOLP
Psweet-)  bar	NPPPWPLP
Psweet-)  black	KPXPMPPP
Psweet-)  chocolate	PPVPJPPP
Psweet-)  custard	POWPKPPP
Psweet-)  double	MOXPLPPP
Psweet-)  flavored	UONPOPPP
Psweet-)  grass	PNMPUPPP
Psweet-)  green	PKVPPPPP
Psweet-)  lemon	PMUPNPPP
Psweet-)  oat	PJNPYPPP
Psweet-)  orange	PMWPLPPP
Psweet-)  oreo	POMPTPPP
Psweet-)  pack	PPPPMPTP
Psweet-)  peanut	PMWPLPPP
Psweet-)  pie	PPLPTPPP
Psweet-)  raspberry	PRMPRPPP
Psweet-)  red	PNUPLPPP
Psweet-)  sea	PPKPUPPP
Psweet-)  set	YPPPGPPP
Psweet-)  sleigh	LPPPTPPP
Psweet-)  sweet	PMTPOPPP
Psweet-)  taro	PNVPLPPP
Psweet-) comma lowsugar	PPNPSPPP
Psweet-) comma rice	PHZPOPPP
Psweet-) comma small	OPOPPMVO
Psweet-) comma unsweetened	PPJPVPPP
Psweet-) comma vanilla	OPVPKPPP
Psweet-) with banana	PLTPPPPP
Psweet-) with berry	OWKPPPPP
Psweet-) with icing	ONVPMPPP
Psweet-) with lemon	OLUPPPPP
Psweet-) with sugar	PLOPTPPP
Psweet-) with vanilla	PULPPPPP
Psweet--  cheese	PPVPJPPP
Psweet--  red	PPVPJPPP
Punknown1  #01	TPPOVKLP
Punknown1  #02	QPPOUNMP
Punknown1  a	UPPPRIPP
Punknown1  added	KPORTPPP
Punknown1  apple	VMPNPPPP
Punknown1  aunitcan	SPPPPMPP
Punknown1  blue	OPMTPPPP
Punknown1  bread	MPPTPPPP
Punknown1  butter	JMPUUPPP
Punknown1  cheese	NOLUSPPP
Punknown1  coffee	UOPLPPPP
Punknown1  drink	VPPMNPPP
Punknown1  fat	NPPUMPPP
Punknown1  fried	POKWOPPP
Punknown1  hum	NPPSPPPP
Punknown1  olive	OPNTPPPP
Punknown1  over	LPPPTPPP
Punknown1  potato	UOPLPPPP
Punknown1  rice	ROMSPPPP
Punknown1  shell	JPPVPPPP
Punknown1  sour	NOOTPPPP
Punknown1  topping	KPPUPPPP
Punknown1  whipped	ONPSPPPP
Punknown1  \u5976	NPOTOPPP
Punknown1  \u7f8e\u4e43\u6ecb	LPPTPPPP
Punknown1  \u9999	MPPTPPPP
Punknown1 comma onion	VMMPPPPP
Punknown1 stop #01	QPPPTLOP
Punknown1 stop fried	PLPPUPPP
Punknown2  #02	UPPPPNMP
Punknown2  #03	UPPPPOLP
Punknown2  #exactkg	VPPPPLNP
Punknown2  cheese	MOPUPPPP
Punknown2  crust	KPOUQPPP
Punknown2  egg	QOJURPPP
Punknown2  energy	YPPPPOKM
Punknown2  milk	ULPOQPPP
Punknown2  pumpkin	VKPPPPPP
Punknown2  red	OPNPTPPP
Punknown2  slice	LPPPQTPP
Punknown2  spiced	UKPPPPPP
Punknown2  sweet	MSLPTPPP
Punknown2  vegetable	PPUPLPPP
Punknown2  water	SPLOSPPP
Punknown2 with a	KPPPPVPP
Punknown3  #03	TPPPSMMP
Punknown3  #04	XOPPPNLP
Punknown3  #w3	UPPPNLRP
Punknown3  aka	UOPPLPPP
Punknown3  banana	JVPPPPPP
Punknown3  boiled	TLPPPPPP
Punknown3  bowl	KPPPRRRP
Punknown3  bread	VNNPNPPP
Punknown3  cabbage	PSSPKPPP
Punknown3  chee	POMPTPPP
Punknown3  cheese	RMMOUPPP
Punknown3  chicken	SMMPTPPP
Punknown3  coffee	PMPPSPPP
Punknown3  egg	ORMPSPPP
Punknown3  filled	RPPPOPPP
Punknown3  glazed	LRPPRPPP
Punknown3  grilled	TMSPLPPP
Punknown3  item	HPOPRURP
Punknown3  kimchi	PLNPVPPP
Punknown3  lemon	ULMPRPPP
Punknown3  mango	PKPPVPPP
Punknown3  noodle	TOMOPPPP
Punknown3  peanut	PLMSUPPP
Punknown3  sauce	MNTPRPPP
Punknown3  smoked	PMNPUPPP
Punknown3  spicy	JONSVPPP
Punknown3  sugar	PMJPYPPP
Punknown3  sugarfree	MSPSMPPP
Punknown3  touch	UPPPQLOP
Punknown3  tuna	PLMPVPPP
Pvegetable()  #02	OPPPNUOP
Pvegetable()  #exactg	OPPPOQKU
Pvegetable()  #exactlb	KPPPOPXO
Pvegetable()  #unitbowl	PPPPPRKS
Pvegetable()  #unitslice	PPPPPVJP
Pvegetable()  #w0half	ORNPOVMO
Pvegetable()  #w1	UPPPPOMP
Pvegetable()  apple	PKOPVPPP
Pvegetable()  avocado	PUOPLPPP
Pvegetable()  butter	PRRPLPPP
Pvegetable()  cheese	PSSPIPPP
Pvegetable()  club	KPPPVPPP
Pvegetable()  cornbread	PRPPNPPP
Pvegetable()  cucumber	PPTPLPPP
Pvegetable()  curry	POIPYPPP
Pvegetable()  dal	PVPPKPPP
Pvegetable()  energy	PPPPPPKV
Pvegetable()  feta	PLOPUPPP
Pvegetable()  green	PJTPRPPP
Pvegetable()  juice	ONJPXPPP
Pvegetable()  lemon	PUQPJPPP
Pvegetable()  mayonnaise	PPVPJPPP
Pvegetable()  oroshi	PPMPTPPP
Pvegetable()  peanut	PRTPJPPP
Pvegetable()  pesto	PJQPUPPP
Pvegetable()  pita	PRTPKPPP
Pvegetable()  rabe	OPNPTPPP
Pvegetable()  red	PTNPNPPP
Pvegetable()  relish	PNNPUPPP
Pvegetable()  rice	OSTPJPPP
Pvegetable()  roasted	PVLPNPPP
Pvegetable()  salad	PGMP\\PPP
Pvegetable()  sesame	PTOPMPPP
Pvegetable()  small	PSPPORJS
Pvegetable()  soy	PUQPJPPP
Pvegetable()  spinach	PKPPVPPP
Pvegetable()  steamed	RSMPNPPP
Pvegetable()  stirfry	PMPPTPPP
Pvegetable()  tagliatelle	PKOPUPPP
Pvegetable()  white	PUPPKPPP
Pvegetable()  \u4e1d	NPMPUPPP
Pvegetable() and tomato	PNPPSPPP
Pvegetable() colon carrot	POMPTPPP
Pvegetable() comma #exactg	PPPPPPJW
Pvegetable() comma cooked	OOLPWPPP
Pvegetable() comma filled	LPOPUPPP
Pvegetable() comma halved	PPSPMPPP
Pvegetable() comma homemade	NPMPTPPP
Pvegetable() comma no	LPPPTPPP
Pvegetable() comma raw	PPTPLPPP
Pvegetable() comma side	URMPOMPO
Pvegetable() comma small	OPOPPSJT
Pvegetable() comma tomato	PSKPSPPP
Pvegetable() stop no	LPPPTPPP
Pvegetable() stop washed	LPUPOPPP
Pvegetable() with cheese	PRLPRPPP
Pvegetable() with light	POTPMPPP
Pvegetable() with peel	LPRPSPPP
Pvegetable() with sourdough	PKOPWPPP
Pvegetable() with without	MPPPTPPP
Pvegetable(- with cob	ONOPUPPP
Pvegetable-)  #01	PPPPPTLP
Pvegetable-)  #02	PPPPPWJP
Pvegetable-)  #unitglass	PPPPPUKP
Pvegetable-)  #unitslice	PPPPPVJP
Pvegetable-)  bamboo	OPTPNPPP
Pvegetable-)  chickpea	PLPPTPPP
Pvegetable-)  chip	PLOPUPPP
Pvegetable-)  cream	PKPPUPPP
Pvegetable-)  lemon	PTOPMPPP
Pvegetable-)  noodle	PPJPVPPP
Pvegetable-)  pea	PQSPKPPP
Pvegetable-)  rice	PVOPKPPP
Pvegetable-)  small	PPPPPULP
Pvegetable-) and goat	PLPPTPPP
Pvegetable-) comma cooked	NPLPWPPP
Pvegetable-) comma raw	PPUPKPPP
Pvegetable-) with garlic	PLTPPPPP
Pvegetable-) with rice	PMTPPPPP
Pvegetable-) with vinaigrette	PUMPNPPP
Pyogurt()  2%	PPKPVPPP
Pyogurt()  banana	PXMPLPPP
Pyogurt()  nonfat	NPKPWPPP
Pyogurt()  orange	PLMPWPPP
Pyogurt()  sauce	PPMPSPPP
Pyogurt()  total	MPPPTPPP
Pyogurt-)  #02	PPPPPTLP
Pyogurt-)  mango	PKVPOPPP
Pyogurt-)  pouch	PPPPUPLP
Pyogurt-)  vanilla	PNMPVPPP
Q#0/04  detail	PONPSPPP
Q#01  bean(-	SJRPPPPP
Q#01  bread()	TQNPNPPP
Q#01  fruit()	PTOPNPPP
Q#01  meat()	WMLPPPPP
Q#01size  food2	VLOPPPPP
Q#02  #02	TPPPPPLP
Q#02  cured()	UMOPOPPP
Q#02  dish()	OVKPOPPP
Q#02  dish(-	OSNPQPPP
Q#02  meat(-	PULPPPPP
Q#02  nut()	UOLPQPPP
Q#02  snack()	NUNPPPPP
Q#02  sweet(-	OXKPPOPP
Q#02  vegetable()	ONSPPPPP
Q#02 colon #01	TPPPSKOP
Q#03  dish()	OLVPOPPP
Q#03  fruit()	LXMPPPPP
Q#03  nut()	OULPOPPP
Q#03  spice(-	PLUPPPPP
Q#03 with sauce(-	PTMPPPPP
Q#04  chatter	QKRPRPPP
Q#exactg  alcohol()	TNNPPPPP
Q#exactg  bread()	MZKPOPPP
Q#exactg  dish(-	OVNPOPPP
Q#exactg  drink(-	MVNPPOPP
Q#exactg  food2	QOTPNPPP
Q#exactg  fruit(-	PVLPPPPP
Q#exactg  measure	PLQONTQO
Q#exactg  meat(-	PTNPPPPP
Q#exactg  milk(-	PSOPPPPP
Q#exactg  sandwich(-	OVMPOPPP
Q#exactg  spice()	TNNPPPPP
Q#exactg  sugar()	XMKPPPPP
Q#exactg  yogurt()	PIWPPPPP
Q#exactg colon vegetable()	PVKPPPPP
Q#exactg with chatter	KQUPOPPP
Q#exactjin  #02	MOPPPUPP
Q#exactkg  detail	NRPPPPPP
Q#exactml  #w2	PTPPPLPP
Q#exactml  alcohol()	OWIPPPPP
Q#exactml  detail	KRTPPPPP
Q#exactml  milk(-	PNTPOPPP
Q#exactml  nut(-	PLTPPPPP
Q#exactoz  detail	NNSRPPPP
Q#unitbite  a	VPPPPJPP
Q#unitbottle  food2	LUPPPPPP
Q#unitcan  detail	WLMPPPPP
Q#unitcup  detail	JRVPOPPP
Q#unitcup  food2	TNOPOPPP
Q#unitcup  measure	PUPPPKPP
Q#unitcup  sweet()	TMPPPPPP
Q#unitcup  unknown2	VKPPPPPP
Q#unitcup  unknown3	TLPPPPPP
Q#unitglass  detail	LVMSPPPP
Q#unitkatori  dish()	PKVPPPPP
Q#unitpump  detail	ONTPOPPP
Q#unitscoop  food1	OOTPPPPP
Q#unitscoop  sweet(-	PMSPPPPP
Q#unitserving  unknown3	ITPTPPPP
Q#unitsheet  other()	PTLPPPPP
Q#unitshot  cafe()	PKUPPPPP
Q#unitshot  detail	JPVPOPPP
Q#unitslice  #02	PUPPPLPP
Q#unitslice  bread()	OQUONPOP
Q#unitslice  detail	QNTPNPPP
Q#unitslice  food2	NNVPOPPP
Q#unitslice  vegetable()	PMSPPPPP
Q#unittablespoon  sauce(-	PLWPOPPP
Q#unittablespoon  sweet(-	PVMPOPPP
Q#unittablespoon  unknown3	H]NOOPPP
Q#unitteaspoon  fat(-	PULPPPPP
Q#w0a  chatter	KSPPRPPP
Q#w0half  egg()	PNRPPPPP
Q#w0half  grain()	SNIOWPPP
Q#w0half  sweet()	NYKPOPPP
Q#w0shared  chatter	VKPPPPPP
Q#w0shared  dish()	VJPPPPPP
Q#w0shared with unknown3	TNOPPPPP
Q#w1  chatter	XJOPOPPP
Q#w1  energy	PPPPTQNN
Q#w1  food3	KPUPPPPP
Q#w1  measure	MPOPPOUP
Q#w1  sweet(-	LUOPOPPP
Q#w1  unknown3	WJOPPPPP
Q#w1  vegetable()	NMUPPPPP
Q#w1size  snack()	RNPPPPPP
Q#w2  fruit()	MTPPPPPP
Q#w2  sugar()	VJPPPPPP
Q#w2  unknown3	RMNPTPPP
Q#w3  #w4	UOOOPOOP
Q#x2  detail	ONTPPPPP
Q2  dish-)	PPTPLPPP
Q^  #exact	PNPPPSOP
Q^  alcohol(-	JUOTPOPP
Q^  bread()	JXPPOOPP
Q^  cured()	MTPPPPPP
Q^  drink(-	KYOPPNPP
Q^  food2	PTOPOOPP
Q^  food3	OUOPONPP
Q^  fruit()	TMPPPPPP
Q^  nut()	TMPPPPPP
Q^  sandwich()	MTPPPOPP
Q^  sandwich(-	OTOPONPP
Q^  sauce(-	KVOPPOPP
Q^  seller	PTPPONPP
Q^  snack()	KUPPPPPP
Q^  soup()	KVPPPPPP
Q^ with a	UPPPPLPP
Qa  alcohol()	LVOPPPPP
Qa  alcohol(-	LWNPPPPP
Qa  bread()	QMUOOPPP
Qa  bread(-	OMUPPPPP
Qa  cafe()	QTNPNPPP
Qa  food3	LPUPQPPP
Qa  fruit()	LUQPOPPP
Qa  fruit(-	QJUPPPPP
Qa  grain()	VKNPPPPP
Qa  grain(-	TISPPPPP
Qa  meat()	SRKPPPPP
Qa  meat(-	SPMPPPPP
Qa  sandwich(-	NNVPNPPP
Qa  sauce()	WJPPPPPP
Qa  seller	KVPPPOPP
Qa  snack()	TITPPPPP
Qa  sweet(-	PUPONOOO
Qabout  #04	GPPPPSVP
Qabout  #w2	MPPPPPTP
Qabout  #w4	KPPPPRTP
Qabout  aunit	MPPPPPQS
Qactually  #w2	KPPPPPUP
Qadded  cured()	NVMOPPPP
Qadded  detail	LSNPSPPP
Qafter  #w2	VPOPPOKP
Qaioli  fruit()	PSMPPPPP
Qair  food3	NOMPVPPP
Qall  fruit()	UJPPRPPP
Qalmond  #unit	PPPPPLUP
Qalmond comma detail	SPRPKPPP
Qalphonso  fruit()	PNLPVPPP
Qam  fruit()	NSPPPPPP
Qamti  dish-)	PUPPLPPP
Qanchovy  soup()	PPKPVPPP
Qany  chatter	KPPTQPPP
Qapple  #unit	SPPPPSJP
Qapple  food3	OPMPTPPP
Qapple  spice()	OIPPXPPP
Qapprox  energy	PPPPPPLT
Qapricot  #w0	PPPPVPJP
Qapricot  sugar()	PMPPTPPP
Qare  #w2	TPPPPMOP
Qaround  #w3	VPPPPOMP
Qasahi  detail	OPLPUPPP
Qasize  detail	SKSPPPPP
Qasize  dish(-	MTPPPPPP
Qasize  food2	UMOPPPPP
Qasparagus  potato()	PTPPMPPP
Qassembled  a	VPPPPKPP
Qat  #01	UOPPPONP
Qat  #02	YPPPPLLP
Qat  #03	TPPPPOMP
Qat  #w0	TPPPPOMO
Qat  #w2	UPPPPNNP
Qat  cafe()	UOMPOPPP
Qat  detail	TONPOPPP
Qat  energy	MPPPPPYK
Qat  meat()	UPKPPPPP
Qat  sweet(-	WMMPOPPP
Qat  unknown3	TOOOOPOP
Qat  vegetable()	UMNPPPPP
Qate  #0/00	OPPPPPKW
Qate  #01	LPPPPPTP
Qate  #02	IPPPPRVP
Qate  #w1	IPPPPRVP
Qate  a	LPPPPRRP
Qate  detail	XPKPOPPP
Qate  measure	LOPPPTQP
Qattap  food3	POMPTPPP
Qaunitbag  snack()	NVNPOPPP
Qaunitbite  sweet()	VJPPPPPP
Qaunitbite  vegetable()	VJPPPPPP
Qaunitbowl  detail	SMPPPPPP
Qaunitbowl with bean()	NMUPPPPP
Qaunitcup  detail	UNOPOPPP
Qaunitcup  food1	WKPPPPPP
Qaunitcup  food2	ULPPPPPP
Qaunitcup  milk(-	PMUPOPPP
Qaunithandful  measure	PWNPOLPP
Qaunithandful  vegetable(-	PKUPPPPP
Qaunitknob  fat()	PLTPPPPP
Qaunitside  dish(-	NVMPPPPP
Qaunitside  vegetable()	NVLPPPPP
Qaunitsplash  drink()	PKUPPPPP
Qaunitstack  #w2	OMPPPTPP
Qaunittablespoon  food2	KUPPPPPP
Qaunittablespoon  nut(-	PJVPPPPP
Qavocado  #w0	PPPPOJWP
Qavocado  grain(-	PLPPTPPP
Qayam  chatter	LRPPRPPP
Qayam with grain(-	PLTPPPPP
Qbacon  #02	PPPPPJVP
Qbacon  cheese()	PNLPVPPP
Qbad  fruit()	UMOOPPPP
Qbagel  food2	OMXPLPPP
Qbajji  #02	PPPPOMTP
Qbakar  bread-)	PPTPLPPP
Qbake comma food2	VPMPNPPP
Qball  sugar(-	PNMPUPPP
Qbanana  #01	OPPPOLUP
Qbanana  cafe()	PWQPHPPP
Qbanana  cereal()	PLNPVPPP
Qbanana  food3	OUNPMPPP
Qbanana  measure	PPTPORKP
Qbanana  nut()	PUQPKPPP
Qbanana  sugar()	PTOPNPPP
Qbanana  sweet()	PMNPVPPP
Qbao with sweet()	OLUPPPPP
Qbar  #exact	SPPPSOKO
Qbar  cafe()	PPVPKPPP
Qbar  chatter	TPPPMPPP
Qbar  detail	TLRPNPPP
Qbar  energy	PPPPPPVK
Qbar  nut(-	PPSPMPPP
Qbar  sweet(-	OMVPOPPP
Qbar comma detail	OPUPKPPP
Qbar comma sweet(-	PKUPPPPP
Qbar with sweet()	PPKPUPPP
Qbarebell  sweet-)	PPTPLPPP
Qbarli  detail	NOMPVPPP
Qbarra and dish-)	PVPPJPPP
Qbean  #02	PPPPPTLP
Qbean  dish()	PMNPUPPP
Qbean  grain()	PNUPMPPP
Qbean  meat()	PPKPVPPP
Qbean  sauce()	PQRPMPPP
Qbean  vegetable()	PJRPTPPP
Qbean comma food2	NOMPWPPP
Qbeef  chatter	MPTPOPPP
Qbeef and meat()	PPKPUPPP
Qbeef and sauce()	PLOPUPPP
Qbeef with a	UPPPPKPP
Qbeefy  figure	NNPPTPPP
Qbeehoon  dish()	SSOPKPPP
Qbeer  figure	IPPPWPPP
Qbeer  fish(-	PNKPWPPP
Qbeet  sauce()	PPJPVPPP
Qbelly  detail	QMUPMPPP
Qberry  energy	PPPPPPLV
Qbhaat  vegetable()	PTMPPPPP
Qbhakri  #02	PPPPPMSP
Qbig  cheese()	WJPPPPPP
Qbig  fruit()	ULOPPPPP
Qbing  vegetable()	PMUPNPPP
Qbiryani  dish-)	PPVPJPPP
Qbiscuit  food1	IPPPXPPP
Qbite  cured()	PMUPNPPP
Qblack and detail	OPMPUPPP
Qblanket  dish()	UKPPPPPP
Qboiling  drink()	SPLOSPPP
Qbone with meat(-	ONMPWPPP
Qboth  detail	KPUPPPPP
Qboth  measure	KPPPOPWP
Qbought  egg()	TLPPPPPP
Qbowl  #exact	OPPPPSKR
Qbowl  chatter	WPLPNPPP
Qbowl  detail	MUPPOPPP
Qbowl  fish()	PNUPMPPP
Qbowl  food1	UPMPMPPP
Qbowl  grain()	POXPIPPP
Qbowl  meat(-	PNUPMPPP
Qbowl  nut()	NUMPPPPP
Qbowl  vegetable()	PNSPPPPP
Qbowl  vegetable(-	PKUPOPPP
Qbowl colon #exact	PPPPPTMP
Qbowl colon food1	VPMPNPPP
Qbowl comma measure	OPNPONVP
Qbowl with cereal()	PNRPPPPP
Qbowl with grain()	PMTPOPPP
Qbread  #w0	OPPPPNTO
Qbread  bread()	KNTPSPPP
Qbread  bread-)	PSSPJPPP
Qbread  chatter	UOPPMPPP
Qbread  unknown3	MUPPNPPP
Qbread and bread-)	TSOPJPPP
Qbread with detail	OMPPUPPP
Qbread with vegetable()	PKQPTPPP
Qbreakfast  energy	MPPPPOOU
Qbreast  detail	MSUPLPPP
Qbroccoli  vegetable()	PVMPMPPP
Qbuckwheat  grain()	PPGPZPPP
Qbuldak  #02	PPPPVNLP
Qbulgur  unknown3	MVOPNPPP
Qbun comma measure	OPNPYOMO
Qburger  #01	PPPPPLTP
Qburger  detail	NPVPLPPP
Qburger  food1	KOOPWPPP
Qburger  food3	TORPKPPP
Qburned  energy	WPPPPOPJ
Qburrito  grain(-	POKPVPPP
Qburrito  meat()	POVPKPPP
Qburrito with bean(-	PLTPPPPP
Qbutter  #unit	PPPPPKUP
Qbutter  cafe(-	PVPPKPPP
Qbutter  energy	PPPPPPJV
Qbutter  fish()	PONPSPPP
Qbutter  food2	PRTPJPPP
Qbutter  spice()	PVPPKPPP
Qbutter  sugar(-	PVNPLPPP
Qbutter  sweet()	PNKPWPPP
Qbutter  sweet(-	PMOPSPPP
Qby  aunit	LPPPPTPP
Qcabbage  meat()	POTPMPPP
Qcake  #unit	PPPPPKVP
Qcake  cafe(-	PKPPUPPP
Qcake  detail	MPVPMPPP
Qcake comma unknown1	KPPPUPPP
Qcake with detail	PWIPPPPP
Qcame with vegetable()	QSLPPPPP
Qcan  measure	PVPPPKPP
Qcaramel  cafe(-	PMLPWPPP
Qcarrot  meat()	PPVPJPPP
Qcarrot and vegetable()	OMPOXOOO
Qcarrot with unknown1	MPPPTPPP
Qcashew  dish()	PLPPTPPP
Qcevich  fish()	POVPKPPP
Qcha  meat()	PPLPUPPP
Qchai  detail	PPTPLPPP
Qchai with sauce()	PKUPPPPP
Qchapati  #02	OPPPPMUP
Qcheddar  cafe()	PTPPLPPP
Qcheddar comma detail	NOTPNPPP
Qcheese  bread()	PLPPUPPP
Qcheese  bread(-	PMQPRPPP
Qcheese  cured()	PVNPMPPP
Qcheese  detail	PONPSPPP
Qcheese  dish()	PKOPVPPP
Qcheese  dish(-	SLOPQPPP
Qcheese  sauce(-	PQSPLPPP
Qcheese and vegetable(-	PLQPSPPP
Qcheese comma #unit	PPPPPPUK
Qcheese comma cheese()	PMUPMPPP
Qcheese comma drink()	OUMPOPPP
Qcheese with detail	ONUPNPPP
Qcheese with fruit()	PRNPPPPP
Qcheesecake with a	UPPPOLPP
Qchef  dish(-	PMNPUPPP
Qcherry  detail	SOJPSPPP
Qchicken  #05	NPPPNPTP
Qchicken  chatter	RUQPIPPP
Qchicken  dish-)	PPVPJPPP
Qchicken  dish--	PSPPOPPP
Qchicken  food2	MOPPUPOP
Qchicken  food3	MQMPUPPP
Qchicken  meat()	POHPZPPP
Qchicken  unknown3	KNRPTPPP
Qchicken  vegetable()	PLRPRPPP
Qchicken  vegetable(-	PSPPMPPP
Qchicken and sauce()	PMPPSPPP
Qchicken comma #unit	PPPPPPVJ
Qchicken with dish-)	PLNPVPPP
Qchickpea  detail	NOVPMPPP
Qchilla  #02	PPPPPKUP
Qchip  chatter	UPPPLPPP
Qchip  fruit()	PVLPNPPP
Qchip  sauce()	PVOPLPPP
Qchip  sweet(-	PMNPUPPP
Qchip  unknown3	LUOPPPPP
Qchip and dish--	PUPPKPPP
Qchip with sauce()	PTOPNPPP
Qchocolate  chatter	XPPPHPPP
Qchocolate  detail	KONPWPPP
Qchocolate  fruit()	PRIPUPPP
Qchocolate  measure	PPPPVPKP
Qchocolate  nut(-	PONPSPPP
Qchocolate  spice()	PNMPVPPP
Qchocolate  spice(-	PPJPWPPP
Qchocolate  sweet()	POLPVPPP
Qchocolate comma measure	UPOPOONP
Qchocolate with detail	QRIPUPPP
Qchow comma vegetable(-	PMSPPPPP
Qchowder with fish()	PTMPPPPP
Qchutney  cafe()	OWOPJPPP
Qchutney with a	TPPPPLPP
Qcinnamon  fruit()	PNMPTPPP
Qcinnamon  sugar()	POKPWPPP
Qclam with spice()	POLPVPPP
Qcoarsely  detail	OPNPSPPP
Qcocoa  fruit()	PPLPTPPP
Qcoconut  dish()	PPLPTPPP
Qcoconut  dish(-	PMPPSPPP
Qcoconut  soup()	PPMPSPPP
Qcod with aunit	TPPPPLPP
Qcoffee  bread()	PUPPKPPP
Qcoffee  cafe()	PNKPWPPP
Qcoffee  fruit()	PTNPNPPP
Qcoffee  measure	MPSPMPSP
Qcoffee  shake-)	PTPPLPPP
Qcoffee with milk(-	PVJPPPPP
Qcoffee with sauce()	PWMPMPPP
Qcoke and a	VPPPPKPP
Qcold  meat()	XLPPMPPP
Qcon  unknown3	JPVPPPPP
Qcone comma detail	PPKPUPPP
Qcooked  aunit	UPPPPKPP
Qcooked  cheese()	PUOPLPPP
Qcooked  grain()	PKPPUPPP
Qcooked  vegetable()	PSOPMPPP
Qcooked with fat()	PMOPUPPP
Qcooky  food2	MONPVPPP
Qcooky  sweet()	UMMPRPPP
Qcooky  unknown2	LPPPTPPP
Qcooky comma detail	MPKPXPPP
Qcorn  bread()	OMPPTPPP
Qcorn  sauce()	POJPWPPP
Qcorn  vegetable(-	PVPPJPPP
Qcorn  vegetable-)	PPWPIPPP
Qcorn with vegetable-)	ONOPVPPP
Qcornmeal comma detail	PPLPTPPP
Qcouch  potato()	UNNPPPPP
Qcouscous  vegetable()	PULPOPPP
Qcracker and cheese()	PUPPKPPP
Qcrazy  cheese()	PPKPVPPP
Qcream  sweet()	PNLPVPPP
Qcream  sweet-)	PUPPKPPP
Qcream and sweet()	OLRSPPPP
Qcream and vegetable()	PLKPYPPP
Qcrisp  measure	NOPPPWMP
Qcrisp  sweet()	PVOPKPPP
Qcrumble with sweet()	PTMPPPPP
Qcrumpet  food2	SPPPMPPP
Qcrunchy  nut(-	PNLPVPPP
Qcrushed  nut()	PPLPTPPP
Qculture  cheese(-	PLNPVPPP
Qcup  detail	MTSPLPPP
Qcurry  vegetable()	PPVPJPPP
Qcurry and dish-)	PUPPKPPP
Qcurry comma vegetable()	ONNPVPPP
Qcurry with grain(-	PTLPPPPP
Qcurry with vegetable()	PVJPPPPP
Qcustard  sweet()	PKNPWPPP
Qcut  fruit()	PMPPTPPP
Qdaikon  food3	PPMPTPPP
Qdal  #02	PPPPPVKP
Qdal  #unit	PPPPPKUP
Qdal  dish(-	PVOPLPPP
Qdal  meat()	PUMPNPPP
Qdaliya with vegetable()	PMTPOPPP
Qday  #01	UPPPPKPP
Qday  #02	[PPPPKKP
Qday  #03	UPPPPLPP
Qdaz  cafe(-	PMPPTPPP
Qdaz  detail	PPJPVPPP
Qdeal  sandwich(-	PPUPKPPP
Qdecaf with milk(-	PPMPSPPP
Qdevil with unknown2	LPPPTPPP
Qdidnt  measure	VPPPOLOP
Qdinner  energy	OPPPPSMQ
Qdinner with sauce(-	PMUPOPPP
Qdipped with cafe(-	OVLPPPPP
Qdipped with fat(-	OTMPPPPP
Qdipped with sauce()	PVJPPPPP
Qdipped with sweet()	KMYPOPPP
Qdog  #w0	SPPPPRKP
Qdon  detail	XOKPNPPP
Qdosa  #02	PPPPPKVP
Qdosa  dish()	PUPPKPPP
Qdosa  unknown3	UMOPOPPP
Qdosirak  meat()	OOUPMPPP
Qdouble  unknown1	IPXPOPPP
Qdouble comma food3	OPUPLPPP
Qdrink  detail	UOSPIPPP
Qdrink  fruit()	MPWPMPPP
Qdrink comma detail	OONPTPPP
Qdrumstick  #02	PPPPPNRP
Qdrumstick comma detail	PPKSSPPP
Qdry  unknown3	XPLPLPPP
Qduck  food1	KPPPWPPP
Qdumpling with sauce(-	PTMPOPPP
Qdurian  #02	PPPPPLUP
Qedamame  #01	PPPPPTLP
Qegg  #01	OPPPPLVP
Qegg  #02	RPPPOLTP
Qegg  #exact	PPPPPVKP
Qegg  cafe(-	PSOPMPPP
Qegg  detail	NMTPRPPP
Qegg  dish-)	PRTPJPPP
Qegg  food3	RQTPIPPP
Qegg  measure	OPRPSPJR
Qegg  meat()	SPUPHPPP
Qegg  sweet()	PMLPWPPP
Qegg  unknown3	QRQPMPPP
Qegg  vegetable()	PLTPQPPP
Qegg and detail	QLQPRPPP
Qegg comma cured()	PKUPPPPP
Qegg comma detail	OPUPLPPP
Qeggplant comma chatter	MPPPSPPP
Qenergy  #exact	TPPPPLPP
Qenergy  aunit	TPPPPOMP
Qenergy  chatter	[HPPNPPP
Qenergy  dish(-	VKPPPPPP
Qenergy  unknown3	VKPPPPPP
Qenergy line food3	UNNPOPPP
Qenjoyed  a	KPPPPUPP
Qess  a	UPPPPKPP
Qextra  #05	KOPPPPPU
Qextra  #w1	IPPPPPWP
Qextra  a	KOPOQSSP
Qextra  aunit	KOPPPQVO
Qextra  bean(-	OXLOMPPP
Qextra  cheese()	OVNNOPPP
Qextra  detail	POGO\\PPP
Qextra  egg()	N[LNNPPP
Qextra  fat()	PTOPNPPP
Qextra  fish(-	PTMPOPPP
Qextra  food2	KWOOPPPP
Qextra  meat()	LVOPOPPP
Qextra  meat(-	PVKPPPPP
Qextra  sauce()	NZMOMPPP
Qextra  sugar()	PUOOMPPP
Qextra  vegetable()	OXNOMPPP
Qfafda  dish-)	PTPPLPPP
Qfage  chatter	MPPPTPPP
Qfage  detail	NPIPYPPP
Qfalafel  sauce()	PTRPJPPP
Qfan  detail	NNTPPPPP
Qfarmhouse  drink(-	PUPPKPPP
Qfastfood comma measure	OPNPWOMP
Qfat  chatter	LPPPUPPP
Qfat  detail	QMMPUPPP
Qfeather  detail	TLPPPPPP
Qfig  sugar()	PLQPSPPP
Qfigure  chatter	LPQOUPPP
Qfigure  figure	KVPPPPPP
Qfigure  food3	YLMOOOPP
Qfigure  measure	IPUPORRP
Qfilled with detail	NNVPOPPP
Qfilled with fruit()	NMVPOPPP
Qfilled with grain()	OLRPTPPP
Qfilled with sugar()	PMSPPPPP
Qfillet  #02	PPPPOJWP
Qfillet  detail	RPRPLPPP
Qfinely  detail	NONPUPPP
Qfinish  grain()	UPOLPPPP
Qfinish  soup()	LPPTPPPP
Qfish  grain()	PJPPVPPP
Qfish  measure	QPPPRNOP
Qfish and dish-)	QKPPUPPP
Qfish comma snack()	PJVPPPPP
Qfish with fruit()	OPNPUPPP
Qfluffy  #w2	OVPPPKPP
Qfoam  cafe(-	PMOPTPPP
Qfor  #01	UPPPPKPP
Qfor  #w1	TPPPPPLP
Qfor  aunit	VPPPPJNR
Qfor  cafe()	YHPPPPPP
Qfor  measure	TPPPPPMP
Qfrancomanca  unknown1	MPPPSPPP
Qfrappuccino  measure	MPPPOOVP
Qfrench  detail	PPMPTPPP
Qfresh  unknown3	NOPPTPPP
Qfresh comma detail	OPOPSPPP
Qfried  dish-)	PLNPVPPP
Qfrittata  measure	PTPPIPSP
Qfrom  #02	LPPPPVOP
Qfrom  #exact	OPPPPVKP
Qfrom  #unit	NPPPPUJS
Qfrom  #w1	NPPPPTNP
Qfrom  a	UPPPPMOP
Qfrom  aunit	WPPPPPJP
Qfrom  cafe()	LPVPOPPP
Qfrom  detail	IOSPWPPP
Qfrom  dish()	[OIOOPPP
Qfrom  dish(-	YKMPPPPP
Qfrom  fruit()	NPSPPPPP
Qfrom  sauce()	UOLPPPPP
Qfrom  seller	UOOOOPOO
Qfrom  unknown2	KPVPPPPP
Qfrozen  fruit()	PLMPXPPP
Qfru  fruit()	PMOPTPPP
Qfruit  chatter	KPPPVPPP
Qfruit comma detail	PPLPTPPP
Qfry  #02	OPPPPKWP
Qfry  chatter	TPPPMPPP
Qfry  energy	PPPPPPMS
Qfudge  sweet()	PNKPVPPP
Qfull  measure	JPPPOQWP
Qfull  sweet()	KPUPPPPP
Qgarden  detail	TLPPPPPP
Qgarlic  grain()	PMLPWPPP
Qgarlic with bread()	OTOPOPPP
Qgently  detail	TMPPPPPP
Qgingerbread  food1	MPPPTPPP
Qgive  a	TPPPPLPP
Qglace and grain()	PUKPPPPP
Qglenfiddich  #03	MPPPUPNP
Qgo  fruit()	TLPPPPPP
Qgo  sweet()	PPSPNPPP
Qgood  egg()	VLNOPPPP
Qgoreng  dish-)	PNLPVPPP
Qgoreng  seller	LPPPUPPP
Qgoreng  unknown3	VOOPLPPP
Qgrabbed  a	LPPPPTPP
Qgrape  food1	TPPPLPPP
Qgrape  sugar()	PNMPVPPP
Qgrapefruit  drink()	PNNPUPPP
Qgrated  vegetable()	PPLPTPPP
Qgreek  yogurt-)	POOPRPPP
Qgreen  fruit()	PMKPXPPP
Qgreen  soup(-	PUPPLPPP
Qgreen stop sauce(-	PMPPTPPP
Qgreen stop unknown1	LPPPTPPP
Qgrilled  fish()	POKPUPPP
Qground  meat()	PPMPTPPP
Qguava with food2	OUMPOPPP
Qgum  fruit()	PMTPOPPP
Qguo  detail	LPWPNPPP
Qgyro  bread()	PNMPUPPP
Qgyudon  measure	OPMPNPVP
Qhad  #01	JPPPPQRS
Qhad  #02	GPPPPRVR
Qhad  #03	IPPPPRUP
Qhad  #exact	NPPPPVNO
Qhad  #w0	LPOPPOWO
Qhad  #w1	JPPPPQWP
Qhad  #w2	TNPPPNQP
Qhad  #w3	KOPPPQUP
Qhad  cafe()	IWPPPPPP
Qhad  detail	NSPPPPPP
Qhad  dish(-	ULPPPPPP
Qhad  energy	OPPPPSPN
Qhad  fruit()	LTPPPPPP
Qhad  measure	LRPPPQRP
Qhad  meat(-	UKPPPPPP
Qhad  sandwich()	UKPPPPPP
Qhaggi  food3	PTQPLPPP
Qhalf and sauce-)	POMPUPPP
Qhalfsugar  measure	OPNPNPSR
Qharissa  meat()	POHPXPPP
Qhave  #w2	LPPPPPTP
Qheirloom  vegetable()	PPLPTPPP
Qhim  a	TPPPPLPP
Qhiyayakko  bean()	PSPPMPPP
Qhoney  detail	PNNPUPPP
Qhoney  nut()	PVNPLPPP
Qhoneycomb  sweet()	UOPPLPPP
Qhoroyoi  fruit()	PNUPNPPP
Qhot  detail	POVPKPPP
Qhot  sauce(-	UMOPOPPP
Qhummus and vegetable()	OTQPLPPP
Qhummus and vegetable(-	PLPPTPPP
Qi  detail	TNPPPPPP
Qicecream  sweet()	PPUPLPPP
Qiced  cafe(-	PLOPUPPP
Qiced  chatter	TPOPMPPP
Qiced  unknown3	OPWPKPPP
Qicing with sweet()	UONPNPPP
Qidiyappam  dish(-	PTPPMPPP
Qidli  #01	PPPPPKUP
Qidli  #02	PPPPPLUP
Qim with a	UPPPOLPP
Qincl  grain()	PLTPPPPP
Qinjera  unknown3	NVMPOPPP
Qinto  detail	LPUPOPPP
Qinto  figure	JPPPWPPP
Qinto  measure	RPOPVOLO
Qis  egg(-	VLNPPPPP
Qits  fruit()	VOLPPPPP
Qjagariko  snack-)	PPXPHPPP
Qjan  #02	TPPPPPLP
Qjelly  chatter	JPQPUPPP
Qjelly  fruit()	POTPNPPP
Qjelly and sweet()	PTPPMPPP
Qjelly with a	OPPPUKPP
Qjelly with food2	PPSPNPPP
Qjelly with fruit()	OLUPPPPP
Qjeonju  food3	OPNPTPPP
Qjerry  fruit()	POKPVPPP
Qjjigae with soup()	OMUPPPPP
Qjuice  detail	XPLPMPPP
Qjuice with fruit()	PNRPPPPP
Qjuicy  detail	MUPPNPPP
Qjumbo  cereal()	PPLPTPPP
Qjump  chatter	LPPPTPPP
Qjust  #w1	MPPPPOTP
Qjust  a	LPPPPUPP
Qjust  fruit()	NNUPPPPP
Qjust  grain()	OOSOPPPP
Qjust  vegetable()	MNUPPPPP
Qkahlua  cafe()	PNTPNPPP
Qketchup  grain()	PPKPUPPP
Qkhachapuri comma food3	UPNPNPPP
Qkid  fish(-	LTPPPPPP
Qkielbasa  food2	PSPPMPPP
Qkimchi  bean()	PLOPUPPP
Qkingsmill  #0/001	NOOPUPOP
Qkon  food3	PPMPSPPP
Qkopi  detail	NPIPYPPP
Qkorma colon detail	UPMPNPPP
Qkronenbourg  alcohol()	PNNPTPPP
Qkueh  dish-)	PPTPLPPP
Qkueh  nut()	PMUPNPPP
Qkueh  unknown3	MOOPTPPP
Qlamb  dish()	PPKPVPPP
Qlamb  vegetable()	POUPKPPP
Qlamb comma detail	OPLPUPPP
Qlasagna  vegetable()	TSNPKPPP
Qlater  a	MPPPPSPP
Qlatte  #unit	PPSPPRKP
Qlatte  chatter	WONPLPPP
Qlatte  detail	LOZOLPPP
Qlatte  fruit()	PWMPMPPP
Qlatte  measure	OPNPMNYP
Qlatte  milk(-	PNTPMPPP
Qlatte  sweet()	OVNPMPPP
Qlatte and a	VPPPPKPP
Qlatte with milk(-	PLUPOPPP
Qleaf  #unit	PPPPOULP
Qlean  chatter	MPPPSPPP
Qleft  #w0	SPNPPNNS
Qleft  aunit	WPPPPMMP
Qleft  sweet()	KUPPPPPP
Qleftover  grain()	PMUPNPPP
Qleftover  meat()	LTQPOPPP
Qleftover  potato()	MOVPNPPP
Qleg  detail	QPSPLPPP
Qlemak  dish--	PUPPKPPP
Qlemak with dish-)	PPKPVPPP
Qlemak with dish--	PUPPKPPP
Qlemon  sweet()	POLPUPPP
Qlemon  vegetable()	PMOPTPPP
Qlemon and spice()	PLMPWPPP
Qlemongrass  bean()	PPKPUPPP
Qlemongrass  meat()	PPJPVPPP
Qless  detail	PPJPVPPP
Qlettuce  chatter	LPOPUPPP
Qlettuce  sauce()	PPWPJPPP
Qlevel  #02	RPPPWNKO
Qlike  #03	IPPPPRSR
Qlike  #04	JPPPPPVP
Qlike  #w3	JPPPPRUP
Qlike  #w4	KPPPPSSP
Qlike  a	[PPPPDRP
Qlike  aunit	KPPPPPRS
Qlike  potato(-	UKPPPPPP
Qlime  drink()	PMOPTPPP
Qlime  grain()	PPJPVPPP
Qlime  sauce()	PPKPVPPP
Qlobster with grain(-	PLOPUPPP
Qlog  a	KPPPPUPP
Qlong  food2	LOOPUPPP
Qlorraine  measure	PPPPLOUP
Qlot  vegetable()	OKVPPPPP
Qlotus  nut()	PPMPSPPP
Qlowsugar  detail	OOWQIPPP
Qlox  chatter	JPPPVPPP
Qlunch  dish()	IWPPPPPP
Qlunch  dish(-	LVLPRPPP
Qlunch  energy	LPPPPOOV
Qlunch  soup()	KUPPPPPP
Qlunch  vegetable()	LTPPPPPP
Qluwei  vegetable()	PPUPLPPP
Qm  detail	KPUPPPPP
Qm and sweet-)	OONPUPPP
Qmac and dish-)	PMPPUPPP
Qmackerel  #w0	OPLPPVOP
Qmackerel with bread()	PVNPLPPP
Qmade  asize	SPPPPMPP
Qmade  dish()	HXPPPPPP
Qmade  dish(-	IWPPPPPP
Qmade  sweet()	OQPPPPPP
Qmade  sweet(-	KUPPPPPP
Qmandu  #03	OPPPONTP
Qmango  a	MPPPSPOP
Qmango  drink()	PLPPUPPP
Qmango  food2	OPKPWPPP
Qmango  nut(-	PVMPMPPP
Qmango  sauce()	PMNPUPPP
Qmango comma chatter	TPLPPPPP
Qmaple  sauce()	POMPUPPP
Qmarrickville  sandwich(-	UPLPOPPP
Qmartini  #02	UPPPOPLP
Qmasala  potato()	PPJPVPPP
Qmash comma vegetable()	PTLPPPPP
Qmata  grain()	PNMPVPPP
Qmate  sweet-)	PPVPJPPP
Qmayam with fruit()	PULPPPPP
Qmaybe  #w3	LPPPPRRP
Qmaybe  #w4	MPPPPPTP
Qmayonnaise  chatter	KSPPRPPP
Qmayonnaise  dish()	PKMPXPPP
Qmayonnaise  potato(-	PLPPTPPP
Qmayonnaise with a	JPPPOWPP
Qme  #02	KPPPPUPP
Qme  #exact	TPPPPPLP
Qme  nut()	UMOOPPPP
Qmeal  #02	UPPPPMOP
Qmeat  chatter	LPOPUPPP
Qmeat and vegetable()	PLPPTPPP
Qmeat comma measure	OPNPTPPP
Qmeat comma vegetable()	PKPPVPPP
Qmeatball  detail	OPMPTPPP
Qmeatloaf with meat()	PPLPTPPP
Qmelon  fruit()	PUOPLPPP
Qmelt with sandwich-)	PPTPMPPP
Qmian  soup-)	PPUPKPPP
Qmilk  #05	LPSPNPSP
Qmilk  #exact	PPPPOKWO
Qmilk  #unit	PPOPPNUO
Qmilk  cafe()	PMOPTPPP
Qmilk  cafe(-	PKPPUPPP
Qmilk  chatter	QPUPJPPP
Qmilk  fruit()	PWOPKPPP
Qmilk  sugar()	PXOPJPPP
Qmilk and a	LPPPPUPP
Qmilk and chatter	WLNPOPPP
Qmilk and sugar(-	PVJPPPPP
Qmilk colon detail	OOMPUPPP
Qmilk comma measure	LPPPUOMS
Qmilkshake with sweet()	POSPNPPP
Qmilo with milk()	PUKPPPPP
Qmince  detail	OOUPNPPP
Qmince  grain()	PUOPLPPP
Qmince and dish-)	PUPPKPPP
Qminced  meat()	PPKPUPPP
Qmint  fruit()	PTQPKPPP
Qmint  sauce()	PNJPYPPP
Qminus  chatter	JPPVPPPP
Qminus  food2	LPPUPPPP
Qminus  potato()	LONVPPPP
Qmiso  detail	ONNPUPPP
Qmix  nut()	POVPKPPP
Qmom  chatter	MPPPSPPP
Qmomo  detail	MPUPNPPP
Qmoong  bean()	PPIPWPPP
Qmore  bread()	NVOPNPPP
Qmorning  cafe()	UKPPPPPP
Qmorning with a	NPPPPRPP
Qmr  cured()	RNPPPPPP
Qmuffin  cafe()	PTPPLPPP
Qmuffin  measure	PPOPQTMP
Qmuffin with sugar()	PULPOPPP
Qmushroom  #exact	OPPPOQLU
Qmushroom  dish-)	RSSPIPPP
Qmushroom  vegetable()	PLQPTPPP
Qmushroom comma chatter	NPLPUPPP
Qmushroom comma detail	PPVPJPPP
Qmustard  vegetable()	PMNPUPPP
Qmy  bread()	RNPPPPPP
Qmy  bread(-	VLOPPPPP
Qmy  cafe()	HZNPPPPP
Qmy  cafe(-	K[LPOPPP
Qmy  food2	TOOPOOPP
Qmy  grain()	UNPPPMPP
Qmy  measure	VPPPOPMP
Qmy  sandwich(-	JVPPPPPP
Qmy  sauce()	RNPPPPPP
Qnaengmyeon  grain()	PMUPMPPP
Qneep  potato()	PUPPLPPP
Qnight  meat()	KUPPPPPP
Qnigiri  #02	PPPPPMSP
Qno  #01	QPPOWMLP
Qno  #02	RPPOVKMP
Qno  bread()	LNOUSPPP
Qno  chatter	MPOSRPPP
Qno  detail	KPOXNPPP
Qno  dish()	KPPUPPPP
Qno  fat()	JOPWQPPP
Qno  food2	HPOZOPPP
Qno  food3	JPOXOPPP
Qno  grain()	OONRQPPP
Qno  potato()	UNONPPPP
Qno  sauce()	NNORSPPP
Qno  sauce(-	NMMZOPPP
Qno  sugar()	JOOWQPPP
Qno  unknown3	LOOWPPPP
Qno  vegetable(-	PLNVPPPP
Qno stop #01	QPPPTLOP
Qnonfat colon detail	PPMPTPPP
Qnoodle  #unit	PPPPPKUP
Qnoodle  #w0	PPOPPMUP
Qnoodle  chatter	XOMPLPPP
Qnoodle  detail	NPWPLPPP
Qnoodle  dish()	RLLPVPPP
Qnoodle  dish(-	PQSPLPPP
Qnoodle  dish-)	OPLPUPPP
Qnoodle  food2	TPOPNPPP
Qnoodle  food3	PPUPLPPP
Qnoodle  sauce(-	PVMPMPPP
Qnoodle  vegetable()	PHTPUPPP
Qnoodle with egg()	PULPOPPP
Qnoodle with milk()	PKUPPPPP
Qnoodle with sauce(-	PKSPRPPP
Qnoodle with vegetable()	OMUPNPPP
Qnormal  measure	NPPPPPRP
Qnot  detail	VPKOPPPP
Qnut comma chatter	TPRPKPPP
Qo  detail	OPJPXPPP
Qoat  #exact	UPPPPSIP
Qoat  #unit	PPPPPIXP
Qoat  cafe()	OKOPWPPP
Qoat  chatter	XPPPIPPP
Qoat  detail	TORPLPPP
Qoat  milk-)	PTOPOPOP
Qoat  nut()	PMUPNPPP
Qoat  nut(-	PKWPOPPP
Qoat  unknown3	KORPTPPP
Qoat and sugar()	PLPPTPPP
Qoat comma chatter	SPOPNPPP
Qoat with drink()	OPUPLPPP
Qoat with food3	NVLPPPPP
Qoatmeal  detail	TTKPNPPP
Qoatmeal  measure	OPPPUNNP
Qoatmeal  unknown3	VNOPMPPP
Qoaxaca  cheese()	PPJPVPPP
Qoff  a	UPPPPLPP
Qoff  energy	UPPPPPPL
Qoff  sweet()	KUPPPPPP
Qold  grain()	PPKPUPPP
Qomelette  cured()	PUMPNPPP
Qone  energy	PPPPVOKP
Qonigiri  #02	LPPPPPTP
Qonigiri with vegetable()	PLUPPPPP
Qonion  food3	PSSPJPPP
Qonion  fruit()	PPTPLPPP
Qonion  measure	PPPPTMOP
Qonion  sauce(-	PJRPTPPP
Qonion  unknown3	KQNPWPPP
Qonly  #w0	NPNPPRVM
Qonly  a	LPPPPTPP
Qoolong  detail	OPUPMPPP
Qopened  aunit	SPPPPMPP
Qorange  sugar()	PLMPWPPP
Qorange comma detail	UPNPNPPP
Qordered  dish()	PPPPPPPP
Qother  #w0	UPPPRPKN
Qout  cured()	MOMVPPPP
Qout  measure	VPPPPPKP
Qout  vegetable()	LNOWPPPP
Qover  a	JPPPPVPP
Qover  grain()	KXQNNPPP
Qover  milk()	MNVOPPPP
Qover  vegetable(-	PVJPPPPP
Qoyster  snack()	PMPPTPPP
Qp  #unit	UPPPPLOP
Qpadang  dish(-	PNSPNPPP
Qpancake  fruit()	PVJPPPPP
Qpancake with sugar()	NSOPPPPP
Qpapaya  chatter	NPPPSPPP
Qpapaya  dish()	PMPPSPPP
Qparmesan  #unit	PPPPPUKP
Qparmesan  sauce()	PPTPLPPP
Qpast  #w2	UPPPPPKP
Qpasta  vegetable()	PMNPUPPP
Qpasta with a	TPPPPLPP
Qpasta with sauce()	PVKPPPPP
Qpasta with sauce(-	PKRPTPPP
Qpasta with vegetable()	PLUPPPPP
Qpaste  food3	OTOPNPPP
Qpaste  vegetable()	PPTPLPPP
Qpastrami with sandwich-)	OMNPWPPP
Qpav with sauce()	PLUPPPPP
Qpeach  drink(-	PJPPVPPP
Qpeach  unknown3	NONPUPPP
Qpeach and sauce()	PSPPMPPP
Qpeach with drink()	OOUPMPPP
Qpeanut  #unit	PPPPPQLT
Qpeanut  sugar()	PPLPTPPP
Qpear comma detail	PPUPLPPP
Qpeeled and detail	RPTPKPPP
Qpeeled with fat()	POMPTPPP
Qpenne with sauce(-	PVNPLPPP
Qpepero  sweet-)	PPTPLPPP
Qpepper  #02	PPPPPTMP
Qpepper  bread()	PKPPUPPP
Qpepper  detail	POLPUPPP
Qpepper comma detail	QPLPSPPP
Qpepper comma grain()	SSKPPPPP
Qpepsi  detail	ONNPUPPP
Qper  measure	VPPPPPKP
Qpesto  #exact	PPPPPPKU
Qpickle  #unit	PPPPPTLP
Qpickled  vegetable()	PNJPXPPP
Qpie  measure	PPOPKPVP
Qpie  sauce()	PVMPLPPP
Qpie comma bean()	PNMPUPPP
Qpie comma sweet()	PNNPTPPP
Qpie with vegetable()	PVJPPPPP
Qpig with food2	MONPWPPP
Qpigeon  vegetable()	OPLPUPPP
Qpineapple  alcohol(-	PMPPTPPP
Qpiping  detail	UMOPOPPP
Qpizza  meat()	POUPLPPP
Qpizza with detail	KPOPVPPP
Qpizza with sauce(-	PULPPPPP
Qpizza with vegetable()	OLUPOPPP
Qplate with sauce()	PLVPNPPP
Qplump  detail	KUPPPPPP
Qpoh  egg()	PNLPVPPP
Qpok  dish-)	POSPMPPP
Qpoke with grain(-	PMSPPPPP
Qpop  fruit()	PMVPNPPP
Qpopcorn  measure	TPPPLOQP
Qpopcorn with nut()	PMOPSPPP
Qpork  food1	QTPPKPPP
Qpork  food2	MPMPWPPP
Qpork  food3	PPUPLPPP
Qpork  soup()	PNNPTPPP
Qpork  soup-)	PPVPJPPP
Qpork and vegetable()	PMOPUPPP
Qpork comma detail	OPLPVPPP
Qpot  energy	PPPPONUO
Qpot with nut()	PULPOPPP
Qpotato  food3	NOTPQPPP
Qpotato  potato()	PJPPWPPP
Qpotato  soup(-	PKPPVPPP
Qpotato  vegetable()	PTQPLPPP
Qpotato comma chatter	LPMPWPPP
Qpotato with dish--	PVNPMPPP
Qpotpy with a	UPPPPKPP
Qpowder  milk(-	PUOPLPPP
Qprata  dish(-	PRPPOPPP
Qpre  detail	NPMPUPPP
Qprepared  a	LPPPPTPP
Qpretzel  chatter	TPPPMPPP
Qpretzel comma detail	PPNPRPPP
Qprotein  #exact	UPPPVKKO
Qprotein  meat()	PPVPKPPP
Qprotein  sweet()	PPSPMPPP
Qprovolone  food2	OPTPMPPP
Qpudding  food1	SPPPMPPP
Qpuffed  grain()	PPKPUPPP
Qpukka  #w2	PPPPSNOP
Qpumpkin  bean()	PUOPLPPP
Qpumpkin  cheese()	PLPPTPPP
Qpumpkin  unknown3	OTRPLPPP
Qpupusa with unknown3	MUOPPPPP
Qpuri  dish-)	PUPPKPPP
Qquartersugar  detail	NOVQLPPP
Qquesadilla comma chatter	UPKPPPPP
Qquesadilla with sauce()	PTLPPPPP
Qquinoa  detail	LPVPNPPP
Qr colon #01	OPPPULOP
Qraita  #unit	PPPPPULP
Qramen  measure	OPPPMPUP
Qramen with egg()	PKVPPPPP
Qramyeon with egg()	PTLPPPPP
Qratatouille  vegetable()	PPUPKPPP
Qravioli with food2	OVKPPPPP
Qraw  chatter	XPPPIPPP
Qraw  fat()	PUMPNPPP
Qraw  fruit()	POMPTPPP
Qready  chatter	KPPPVPPP
Qready  detail	OPMPUPPP
Qred  detail	SMOPQPPP
Qreese  measure	OPOPWOKP
Qrhubarb  yogurt(-	PUPPKPPP
Qrib  grain()	PKPPUPPP
Qrice  #02	PPPPPWJP
Qrice  #05	NOPPOPUP
Qrice  #unit	PPPPPJVP
Qrice  #w0	OOUPPLTM
Qrice  #w1	MPPPOROS
Qrice  alcohol()	OOKPVPPP
Qrice  bean()	PWOPKPPP
Qrice  bread()	PNNPTPPP
Qrice  chatter	UNQPMPPP
Qrice  cured()	SMIPWPPP
Qrice  detail	PRNTMPPP
Qrice  dish(-	SKWPKPPP
Qrice  energy	PPPPPPMS
Qrice  food1	UPOPLPPP
Qrice  food3	TTLPLPPP
Qrice  grain()	ONKPXPPP
Qrice  grain(-	PLUPPPPP
Qrice  measure	NPQPTNPO
Qrice  meat()	OQYPHPPP
Qrice  milk()	PLLPXPPP
Qrice  soup(-	PTPPLPPP
Qrice  vegetable()	PUQPKPPP
Qrice and bean(-	PKPPUPPP
Qrice and dish()	PUPPLPPP
Qrice and dish-)	PMPPTPPP
Qrice and food2	PPUPLPPP
Qrice and meat()	PSQPLPPP
Qrice comma #unit	PPPPPPJW
Qrice comma sauce()	PUKPPPPP
Qrice with detail	SOJPUPPP
Qrice with egg()	PLVPNPPP
Qrice with egg(-	PTMPPPPP
Qrice with grain(-	PLUPPPPP
Qrice with sauce(-	PLQPSPPP
Qrice with soup(-	PVLPOPPP
Qrice with spice()	OWJPOPPP
Qrice with vegetable()	PPMPTPPP
Qricotta  dish()	PNOPSPPP
Qricotta  fruit()	PTMPOPPP
Qricotta and detail	TPLPPPPP
Qroasted  nut()	PMOPTPPP
Qroasted comma detail	PPRPOPPP
Qroll  dish(-	PVLPMPPP
Qroll  measure	OPTPNRMP
Qroll  vegetable()	PIOPWPPP
Qroll comma bread(-	PMOPTPPP
Qroll with cured(-	PMSPPPPP
Qroll with meat()	PNVPLPPP
Qrolled with sweet()	NMVPOPPP
Qrooibo  cafe()	PMPPTPPP
Qroot  alcohol()	PNMPUPPP
Qrose  sugar()	PPKPUPPP
Qruffle  cheese()	PMOPTPPP
Qrum and fruit()	PNMPUPPP
Qsaid  #exact	KPPPPUPP
Qsalad  #01	SPPPPSJP
Qsalad  #w0	PPPPPTLP
Qsalad  bread()	PUMPNPPP
Qsalad  bread(-	PKNPWPPP
Qsalad  food1	SPPPNPPP
Qsalad  grain()	PJWPOPPP
Qsalad  meat-)	PVPPJPPP
Qsalad  sweet()	ONNPUPPP
Qsalad  unknown1	TPOPMPPP
Qsalad comma unknown1	MPPPTPPP
Qsalad comma vegetable()	POMPUPPP
Qsalad with a	SPPPTJPP
Qsalad with cheese()	PLPPTPPP
Qsalad with dish-)	PNTPNPPP
Qsalad with fish(-	POMPUPPP
Qsalad with fruit()	PJVPPPPP
Qsalad with sauce()	PSIPTPPP
Qsalmon  chatter	UNPPNPPP
Qsalmon  dish(-	PMPPSPPP
Qsalmon  food3	OONPUPPP
Qsalmon  vegetable()	PMNPTPPP
Qsalmon and dish-)	PVPPJPPP
Qsalsa  alcohol()	PMNPVPPP
Qsalt  meat()	PPLPTPPP
Qsandwich  bread(-	PNVPMPPP
Qsandwich  cafe()	PRPPNPPP
Qsandwich  snack()	ORMPQPPP
Qsandwich  snack(-	PVNPMPPP
Qsandwich comma cheese(-	PMKPXPPP
Qsandwich with bread()	PNWPLPPP
Qsandwich with detail	RPKPTPPP
Qsandwich with food2	NOPPSPPP
Qsandwich with food3	NOUPNPPP
Qsandwich with sauce()	PMSPPPPP
Qsandwich with sweet()	NONPUPPP
Qsardine with bread()	PLPPUPPP
Qsauce  #unit	PPPPPSKR
Qsauce comma #unit	PPPPPPKU
Qsauce comma sauce(-	PJOPWPPP
Qsausage  #02	OPPPOMUP
Qsausage  vegetable()	PRMPQPPP
Qscampi and dish-)	PNPPSPPP
Qseafood  unknown2	LPPPTPPP
Qseed  chatter	KPPPUPPP
Qseed colon unknown3	NOUPOPPP
Qserving  food2	NSPPOPPP
Qset  a	PPPPVKPP
Qset  grain()	PMTPNPPP
Qset with grain()	PLUPPPPP
Qshake  detail	NPUPMPPP
Qshake comma detail	OPJPWPPP
Qshake comma sweet()	OMTPOPPP
Qshandy  alcohol()	PPTPLPPP
Qshandy comma #w0	TPPPPMOP
Qshot  spice()	POVPKPPP
Qshredded  vegetable()	PPLPTPPP
Qshrimp  chatter	RPPPNPPP
Qshrimp  dish()	POMPTPPP
Qshrimp  food2	OOKPWPPP
Qshrimp  unknown3	LOQPTPPP
Qsiakap  #w2	OOPPUONP
Qside  chatter	KPPPUPPP
Qsince  detail	TONPPPPP
Qsingle  measure	IPPPPQVP
Qsiumai  dish(-	PUPPKPPP
Qsixinch with cheese()	PLTPPPPP
Qsized  measure	JPPPPVQP
Qskip  sauce(-	OLNXOPPP
Qskipped  potato()	VMPNPPPP
Qslice  food2	OPUPLPPP
Qsliced  bread()	UNPPMPPP
Qsmall  detail	LRSPPPPP
Qsmall  grain()	OLRONSSP
Qsmall  measure	MOOOMPSV
Qsmoothy  food2	VPOPKPPP
Qsmoothy with measure	OPNPUNPP
Qsnack  #01	UPPPPKPP
Qsnapple  fruit()	PKOPVPPP
Qsoba  detail	LPUPOPPP
Qsoda  sweet()	NPTPNPPP
Qsome  cheese()	OROPPPPP
Qsome  egg()	NKXPPPPP
Qsome  fruit()	JYNPPPPP
Qsome  vegetable()	KWPOOPPP
Qsoreen  measure	OPPPVPLP
Qsorry  #02	KPPPPPUP
Qsotteok  dish()	SPPPMPPP
Qsoup  bread()	PTPPMPPP
Qsoup  chatter	PPSPMPPP
Qsoup  detail	WRIPNPPP
Qsoup  energy	PPPPPMUP
Qsoup  food2	VPMPMPPP
Qsoup  vegetable()	PSPPMPPP
Qsoup comma detail	OPNPSPPP
Qsoup with detail	NNWPNPPP
Qsoup with grain()	ONUPOPPP
Qsoup with measure	ROTPOMPP
Qsoup with soup(-	PVJPPPPP
Qsoup with soup-)	PNVPLPPP
Qsour  fruit()	WIOPQPPP
Qsour  meat()	OPMPUPPP
Qspice  measure	PPMPUPOP
Qspilt  aunit	VPPPPLNP
Qspinach  sauce()	PTRPKPPP
Qspritzer  alcohol(-	POUPLPPP
Qstale  bread()	PPLPTPPP
Qstall  #04	TPPPPPMP
Qsteamed with food2	VPLPPPPP
Qsticky comma sweet()	RNPPPPPP
Qstill  detail	UPMPOPPP
Qstirfry  vegetable()	PNHP[PPP
Qstole  #02	KPPPPUPP
Qstole  #03	KPPPPUPP
Qstrawberry  detail	VPNPMPPP
Qstrawberry  food3	OPNPSPPP
Qstrawberry  fruit()	PNJPXPPP
Qstrawberry  sugar()	PONPSPPP
Qstrawberry  sweet()	ONNPUPPP
Qstrip comma detail	PPLPTPPP
Qstuffing comma detail	OPKPUPPP
Qsub  measure	OPOPMNVP
Qsubstitute comma detail	PPLPTPPP
Qsubway  measure	PPPPUOMP
Qsuch  a	WPPPPIPP
Qsugar  cafe(-	PLPPTPPP
Qsugar  detail	LRORRPPP
Qsugar  spice()	PNMPVPPP
Qsugarfree with sugar()	PULPOPPP
Qsundae with sweet(-	PLUPPPPP
Qsunny  measure	MPPPTPPP
Qsuper  grain()	VOPPNOPO
Qsushi  dish(-	NOMPUPPP
Qsushi comma chatter	KPPPUPPP
Qsweet  detail	LTPPPPPP
Qsweet  food2	OPMPTPPP
Qsweet  vegetable()	PPLPTPPP
Qsweet  yogurt()	PMPPSPPP
Qsweet and detail	NOKPXPPP
Qsweet and spice()	PPMPSPPP
Qsweetened with detail	ONMPVPPP
Qsyrup  cured()	PTOPMPPP
Qsyrup  detail	TLPPPPPP
Qt  #02	PPPPUKPP
Qtable  #03	UPPPPLPP
Qtaco  #02	OPPPNNUP
Qtaco comma meat()	PNKPVPPP
Qtaco with food3	NUMPPPPP
Qtahini comma chatter	KPQPSPPP
Qtake  #03	NPPPUPMP
Qtaro  sweet()	PPKPUPPP
Qtartare  vegetable()	PTPPLPPP
Qtea  #02	PPPPTQKP
Qtea  #04	MPVPNPOP
Qtea  cafe(-	PNOPSPPP
Qtea  detail	NNWONPPP
Qtea  food3	VOSPIPPP
Qtea  measure	PPOPNNVP
Qtea  milk()	PSPPMPPP
Qtea  sauce(-	PMVPMPPP
Qtea  sweet(-	PNWPKPPP
Qtea  unknown3	WNLPOPPP
Qtea with fruit()	PJWPOPPP
Qtea with milk()	OWKPOPPP
Qtea with sugar()	PNUPMPPP
Qteddy  measure	PPPPMPTP
Qtelur  #w0	PPPPUNMP
Qtelur  food3	ONMPVPPP
Qthat  #w1	UPPPPMMP
Qthat  a	SPPPPMPP
Qthere  a	TPPPPLPP
Qthin  detail	OPLPVPPP
Qto  aunit	LPPPPQTP
Qto  fruit()	VLNPPPPP
Qto  measure	XPPPOOKP
Qtoast  cafe(-	PTPPLPPP
Qtoast  detail	OVNPMPPP
Qtoast with cheese()	PVMPNPPP
Qtoasted  bread(-	POOPTPPP
Qtoasted  detail	OPMPTPPP
Qtoasted with fat()	OZJPNPPP
Qtofu  dish-)	PVPPJPPP
Qtofu  unknown3	ROKPUPPP
Qtofu and vegetable()	OMSPPPPP
Qtofu with vegetable(-	PKVPOPPP
Qtokyo  soup(-	PMMPVPPP
Qtomato  grain()	PMOPTPPP
Qtomato  sauce(-	PLNPVPPP
Qtomato  soup()	PMMPVPPP
Qtomato  vegetable()	PQRPNPPP
Qtomato comma #unit	PPPPPPVK
Qtoo  detail	SPNPOPPP
Qtook  #w1	LPPPPOVP
Qtopped with cereal()	PSMPPPPP
Qtrimmed and detail	OPTPNPPP
Qtsukemen  measure	OPNPNPTP
Qtuna  dish-)	ONJPYPPP
Qtuna  vegetable()	PNPPSPPP
Qturkey and cheese()	PLPPTPPP
Qufit  #exact	OPPPUPMP
Quh  a	KPPPPUPP
Qultra  detail	OPLPUPPP
Qumaibo  soup(-	PMVPMPPP
Qunder  sweet()	LOVPOPPP
Qunsweetened  detail	OONOUPPP
Qupma with vegetable()	PMSPPPPP
Quttapam  dish()	PTPPLPPP
Qvada  #02	NPPPPMVP
Qvegetable  #w1	TPPPPOMP
Qvegetable  grain()	PKOPVPPP
Qvegetable  unknown3	VOPPLPPP
Qvegetable colon vegetable()	PPLPUPPP
Qvegetable comma detail	OPLPUPPP
Qvegetable comma sauce()	OLNPVPPP
Qvermicelli  grain()	PPKPUPPP
Qvide  meat()	PPLPTPPP
Qwaffle  nut(-	PWMPMPPP
Qwalker  snack--	PPXPHPPP
Qwanted  dish()	SMPPPPPP
Qwarm  bread()	NVNPOPPP
Qwas  #02	KPPPPSRP
Qwas  #w2	NOPPPTOP
Qwas  aunit	UPPPPMOP
Qwas  dish(-	NRPPPPPP
Qwas  meat()	LTPPPPPP
Qwas  sandwich(-	NPUPNPPP
Qwas  soup()	KUPPPPPP
Qwas  vegetable()	PKUPPPPP
Qwasabi  vegetable()	PIPPWPPP
Qwater  chatter	UPPPLPPP
Qwater  food2	OPKPWPPP
Qwater  measure	QPTPQPJP
Qwater  snack()	PLPPTPPP
Qwater  sweet()	PVOPJPPP
Qwater  unknown3	NMNPWPPP
Qweighed  detail	IPXPPPPP
Qwell  #w0	MPPPPOVO
Qwent  fruit()	SMPPPPPP
Qwere  sweet()	JWOPPPPP
Qwhite comma detail	SPSPKPPP
Qwhole  dish()	RKSPOPPP
Qwhole  measure	TNPPQQPN
Qwholemeal  bread()	PNPPRPPP
Qwhopper  food3	MOOPVPPP
Qwine  sauce()	POMPTPPP
Qwing and dish-)	PUPPLPPP
Qwingstop  #03	NPPPONUP
Qwithout  chatter	NOOTPPPP
Qwithout  detail	LPOUOPPP
Qwithout  food2	JPPWPPPP
Qwithout  grain()	OPORPPPP
Qwithout  sugar()	NPPTOPPP
Qwithout  vegetable()	OONUPPPP
Qwonton with soup()	MOVPNPPP
Qworth  a	SPPPPMPP
Qwrap  food2	UPPPLPPP
Qwrap  fruit()	PULPOPPP
Qwrap  unknown3	VNMPOPPP
Qwrap with vegetable()	PNRPOPPP
Qyakult  #05	JPPPXPNP
Qyasso  sweet(-	PPMPSPPP
Qyogurt  #02	PPPPPTLP
Qyogurt  cereal()	PSQPLPPP
Qyogurt  fruit()	PQSPLPPP
Qyogurt  sauce()	PPMPSPPP
Qyogurt  sweet(-	PUNPMPPP
Qyogurt with cereal()	PULPPPPP
Qytf  dish-)	PPUPKPPP
Qzero  fruit()	PMTPNPPP
Qzosui with egg()	PLUPOPPP
Q\u4e4c\u9f99\u5976\u8336  #w2	PPTPOOOP
Q\u53c9\u70e7\u996d  #w0	OPUPPLOP
Q\u5510\u626c\u3052\u5b9a\u98df  #w0	OPUPPMPP
Q\u56db\u5b63\u6625  detail	PPSPNPPP
Q\u6392\u9aa8\u4fbf\u5f53  grain()	PKVPOPPP
Q\u841d\u535c\u7cd5\u52a0\u86cb  measure	PPPPPVKP
Q\u8981  grain()	NMPUPPPP
Q\u9178\u5976\u7897  yogurt(-	PNVPLPPP
Q\u91cc  grain()	UPMOPPPP
Q\u98df\u5497  measure	KPPPPUPP
Q\u9ec4\u7116\u9e21\u7c73\u996d  grain()	PNTPNPPP
R#0/04  detail  food()	PONPSPPP
R#01  chatter  #03	JSPPSPPP
R#01  detail ^ ^	PPWPJPPP
R#01  food()  #unit	OLUPPPPP
R#01  food()  chatter(-	PSMPPPPP
R#01  food() and #02	PLTPPPPP
R#01  food() and food()	PMSPPPPP
R#01  food() comma food()	NYIPPPPP
R#01  food2  food(-	WJOPPPPP
R#01  food3  chatter	KUPPPPPP
R#01  food3  food(-	UKPPPPPP
R#01  unknown3  #exact	WIPPPPPP
R#02  #02 ^ ^	TPPPPPMP
R#02  chatter  chatter	E[PPPPPP
R#02  chatter  food()	ULPPQPPP
R#02  chatter(-  food-)	NTOPROPP
R#02  detail()  food()	NSOPPPPP
R#02  food()  #02	PKUPPPPP
R#02  food()  #exact	MTOPPPPP
R#02  food()  energy	LWMPPPPP
R#02  food()  food()	SRLPPPPP
R#02  food()  food(-	TNNPPPPP
R#02  food() and aunit	PKVPPPPP
R#02  food() comma #exact	SUKPNPPP
R#02  food() comma #unit	OWJPPPPP
R#02  food() comma food()	RNQPOPPP
R#02  food() with food()	PFZPPPPP
R#02  food(-  chatter--	PRNPPPPP
R#02  food2  chatter	LTPPPPPP
R#02  food2  food()	MTOPPPPP
R#02  food2  unknown3	SMPPPPPP
R#02  food3  food(-	SJRPRPPP
R#02  unknown2  food()	IXPPPPPP
R#02  unknown2 ^ ^	VNMPOPPP
R#02  unknown3  chatter	LTPPPPPP
R#02  unknown3  food(-	WIPPPPPP
R#02 with food() and food()	PKVPPPPP
R#02 with food(-  food-)	PSMPPPPP
R#03  food()  #unit	OTNPOPPP
R#03  food(-  food-)	SLRPPPPP
R#03 with food()  food()	OUMPPPPP
R#04  chatter  chatter	LPTPQPPP
R#05  unknown3  #05	LTPPPPPP
R#exact  #02  #w2	MOPPPUPP
R#exact  chatter  chatter	JQUPPPPP
R#exact  chatter  food(-	TLPPPPPP
R#exact  chatter ^ ^	VMNPOPPP
R#exact  detail  #exact	UNMPPPPP
R#exact  detail  detail	PMTPOPPP
R#exact  detail  detail(-	OTNPPPPP
R#exact  detail  food()	PSOPPPPP
R#exact  detail  food2	JWQPOPPP
R#exact  detail  food3	LUOPPPPP
R#exact  detail ^ ^	OLUQOPPP
R#exact  detail comma detail	SMPPPPPP
R#exact  food()  #exact	QMSPOPPP
R#exact  food()  food()	LWNPPPPP
R#exact  food()  food(-	VKOPPPPP
R#exact  food()  unknown2	WIPPPPPP
R#exact  food() ^ ^	RLTPNPPP
R#exact  food() and #01	PTLPPPPP
R#exact  food() comma #01	PSNPPPPP
R#exact  food() comma detail(-	PWIPPPPP
R#exact  food() comma food()	PZHPOPPP
R#exact  food() comma food(-	PWJPPPPP
R#exact  food(-  food-)	PSTOMOOO
R#exact  food(-  food--	PULPPPPP
R#exact  food1  food()	KXNPPPPP
R#exact  food2  chatter	JPWPOPPP
R#exact  food2  detail	UKPPPPPP
R#exact  food2  food2	LWNPPPPP
R#exact  food2 ^ ^	WIQPOPPP
R#exact  measure  chatter	OJPPPWPP
R#exact  measure  food()	OOSPOPQP
R#exact  measure ^ ^	NORPNOTO
R#exact  measure() comma food()	PUOPPNPP
R#exact  unknown3  food()	TKRPPPPP
R#exact comma detail  food()	NVLPPPPP
R#exact comma food()  #exact	OLWPOPPP
R#exact comma food() ^ ^	PVKPPPPP
R#exact with chatter ^ ^	KPUPPPPP
R#unit  #02  food(-	PTPPPMOP
R#unit  #exact  detail(-	PPPPPJWP
R#unit  chatter  food(-	WJPPPPPP
R#unit  chatter(-  food-)	ULQPOPPP
R#unit  detail  detail	JPXPNPPP
R#unit  detail  food()	QUKOQPPP
R#unit  detail comma #exact	NOUPOPPP
R#unit  food()  #unit	NVNPOPPP
R#unit  food()  food2	PULPPPPP
R#unit  food() ^ ^	NRTOMPPP
R#unit  food() and #exact	PLTPPPPP
R#unit  food() and #unit	OTMPPPPP
R#unit  food() and a	PD\\PPPPP
R#unit  food() and food()	PULPPPPP
R#unit  food() comma #exact	PULPPPPP
R#unit  food() comma chatter	PQPPPPPP
R#unit  food() with measure	PRNPPPPP
R#unit  food2  chatter	KSSPPPPP
R#unit  food2  food()	QLTPPPPP
R#unit  measure  food()	PWPPPLNP
R#unit  unknown2  food()	MUOPOPPP
R#unit  unknown3  #02	LTPPPPPP
R#unit  unknown3  #unit	KWOPPPPP
R#unit  unknown3  food()	KVOQOPPP
R#unit  unknown3  food(-	WKOPPPPP
R#unit  unknown3 ^ ^	SKQSOPPP
R#unit with food() ^ ^	OXLPOPPP
R#w0  food()  #w0	JQUPPPPP
R#w0  food()  food(-	TLNPRPPP
R#w0  food()  unknown2	LUOPPPPP
R#w0 with food() ^ ^	OVKPPPPP
R#w1  chatter  food(-	SNPPPPPP
R#w1  detail  detail(-	LUPPPPPP
R#w1  detail  food(-	VJPPPPPP
R#w1  food()  #w1	KPUPPPPP
R#w1  unknown3  food()	VJPPPPPP
R#w2  detail  food()	ORNPQPPP
R#w2  detail  food(-	XHPPPPPP
R#w2  detail()  chatter	LTPPPPPP
R#w2  detail()  detail(-	UMPPOPPP
R#w2  food()  chatter	LTPPPPPP
R#w2  food(-  food-)	NURPMPPP
R#w2  food2  food()	VJPPPPPP
R#w2  unknown3  food()	MRNPSPPP
R#w2size  #w1 ^ ^	JPPPPPWP
R#x2  food()  food()	PLUPPPPP
R^  #0.02  food()	MIPPPZPP
R^  #0.02  food2	TNPPPOPP
R^  #0/00  chatter	TRPPPJPP
R^  #0/00  food()	ONPPPTPP
R^  #01  food()	MOPPPUPP
R^  #01  food3	WPPPPJPP
R^  #01  unknown3	MPPPPSPP
R^  #01 comma #02	LPPPPUPP
R^  #01 stop food()	XOPPPJPP
R^  #01 stop food(-	UPPPPLPP
R^  #02  #03	TPPPPMPP
R^  #02  chatter	RPPPPNPP
R^  #02  detail	MOPPPUPP
R^  #02  food()	LNPPPWPP
R^  #02  food1	SOPPPNPP
R^  #02  food2	MVPPPNPP
R^  #02  seller	KOPPPVPP
R^  #02  unknown1	XPPPPIPP
R^  #03  chatter	XNPPPJPP
R^  #03  detail	LOPPPVPP
R^  #03  detail(-	LOPPPVPP
R^  #03  food()	HPPPPXPP
R^  #03  food(-	KQPPPTPP
R^  #03  seller	KOPPPVPP
R^  #04  food()	EPPPP\\PP
R^  #04  food(-	IPPPPXPP
R^  #04  food1	VNPPPLPP
R^  #04  food2	HSPPPUPP
R^  #04  unknown3	UMPPPNPP
R^  #05  chatter	MPPPPQPS
R^  #05  unknown1	VMPPPNPP
R^  #exact  chatter	UPPPPKPP
R^  #exact  detail(-	LPPPPTPP
R^  #exact  food()	MPPPPSPP
R^  #exact  food2	HPPPPXPP
R^  #exact  measure	UPPPPKPP
R^  #exact comma #exact	JPPPPYNP
R^  #unit  food(-	PTPPPMPP
R^  #unit  seller	MMPPPWPP
R^  #w0  food()	HPPPPYPP
R^  #w0  food(-	MRPPPRPP
R^  #w0  seller	MNPPPUPP
R^  #w0  unknown1	WPPPPJPP
R^  #w1  chatter	UOPPPLPP
R^  #w1  food()	HOPPPYPP
R^  #w2  energy	MNPPPMPY
R^  #w2  food1	OUPPPLPP
R^  #w2  unknown3	PVPPPJPP
R^  #w4  food()	KRPPPSPP
R^  a  chatter	TOPPPMPP
R^  a  detail(-	IOPPPXPP
R^  a  food()	=QPPPcPP
R^  a  food(-	HOPPPZPP
R^  a  food2	TPPPPLPP
R^  a  unknown2	SPPPPMPP
R^  asize  chatter	VPPPPJPP
R^  aunit  food()	LNPPPWPP
R^  chatter  #02	VKPPPPPP
R^  chatter  #03	VJPPPPPP
R^  chatter  #04	JWPPPPPP
R^  chatter  chatter	VNPPOOPP
R^  chatter  detail	NSPPPPPP
R^  chatter  detail(-	JVPPPPPP
R^  chatter  energy	WJPPOPPP
R^  chatter  food()	PRPPPOPP
R^  chatter  food(-	LUPPPPPP
R^  chatter  food3	HXPPPPPP
R^  chatter  measure	IWPPPPPP
R^  chatter  milk(-	NRPPPPPP
R^  chatter  unknown2	VKPPPPPP
R^  chatter  unknown3	SNPPPPPP
R^  chatter colon food()	VJPPPPPP
R^  chatter()  chatter	WIPPPPPP
R^  chatter()  food()	JXPPPNPP
R^  chatter()  food(-	HZPPPNPP
R^  chatter(-  food--	LUPPPOPP
R^  detail  #04	WIPPPPPP
R^  detail  #exact	WJPPPPPP
R^  detail  a	UKPPPPPP
R^  detail  aunit	WIPPPPPP
R^  detail  chatter	YHPPPPPP
R^  detail  detail	HYPPPPPP
R^  detail  detail(-	IXPPPPPP
R^  detail  food()	H[OPOOPP
R^  detail  food(-	F]OPOOPP
R^  detail  food2	MUPPPOPP
R^  detail  food3	JWPPPPPP
R^  detail  measure()	LTPPPPPP
R^  detail  unknown1	ZFPPPPPP
R^  detail  unknown2	ZFPPPPPP
R^  detail()  chatter	UKPPPPPP
R^  detail()  food()	LVPPOOPP
R^  energy  chatter	QNPPPIOZ
R^  energy  detail(-	PPPPPUPK
R^  energy  food()	MOPPPYPK
R^  figure  food()	UKPPPPPP
R^  figure  food2	JVPPPPPP
R^  figure  unknown3	WJPPPPPP
R^  food()  #0/00	LTPPPPPP
R^  food()  #01	KVOPPPPP
R^  food()  #02	IWPPPPPP
R^  food()  #exact	E]OPPPPP
R^  food()  #unit	C]PPPPPP
R^  food()  #w0	KUPPPPPP
R^  food()  #x2	JVPPPPPP
R^  food()  chatter	[EPPPPPP
R^  food()  energy	UKPPPPPP
R^  food()  food()	G\\OPPOPP
R^  food()  food(-	HYPPPPPP
R^  food()  food1	^BPPPPPP
R^  food()  food2	UKPPPPPP
R^  food()  measure()	JVPPPPPP
R^  food()  unknown1	^BPPPPPP
R^  food()  unknown2	a?PPPPPP
R^  food()  unknown3	UKPPPPPP
R^  food() and #02	LUPPPPPP
R^  food() and chatter	TLPPPPPP
R^  food() and food()	KWOPOOPP
R^  food() and food(-	KUOPPPPP
R^  food() and measure	VJPPPPPP
R^  food() and unknown2	UKPPPPPP
R^  food() colon #02	TLPPPPPP
R^  food() colon chatter	WIPPPPPP
R^  food() colon food()	GZPPPPPP
R^  food() comma chatter	KUPPPPPP
R^  food() comma detail(-	JVPPPPPP
R^  food() comma food()	C^PPPPPP
R^  food() comma food(-	IXPPPPPP
R^  food() line food()	JVPPPPPP
R^  food() stop a	IWPPPPPP
R^  food() stop chatter	IWPPPPPP
R^  food() stop food()	IWPPPPPP
R^  food() stop unknown1	JVPPPPPP
R^  food() with #02	KVPPPPPP
R^  food() with #exact	HXPPPPPP
R^  food() with #unit	HXPPPPPP
R^  food() with aunit	JVPPPPPP
R^  food() with chatter	UKPPPPPP
R^  food() with food()	G\\OPOOPP
R^  food() with food(-	LUPPPPPP
R^  food() with unknown2	VJPPPPPP
R^  food(- with food-)	NLVPPPPP
R^  food1  chatter	YIPPPOPP
R^  food1  food(-	HYPPPPPP
R^  food1  measure	UKPPPPPP
R^  food1  unknown2	MSPPPPPP
R^  food1  unknown3	KUPPPPPP
R^  food2  #02	UKPPPPPP
R^  food2  chatter	b@PPPOPP
R^  food2  detail(-	LTPPPPPP
R^  food2  food()	IXPPPPPP
R^  food2  food(-	IXPPPPPP
R^  food2  food3	JVPPPPPP
R^  food2  unknown1	VJPPPPPP
R^  food2  unknown2	YHPPPPPP
R^  food2  unknown3	XHPPPPPP
R^  food2 and unknown3	VJPPPPPP
R^  food2 comma detail	LTPPPPPP
R^  food2 with food(-	MSPPPPPP
R^  food3  #02	IWPPPPPP
R^  food3  #04	UKPPPPPP
R^  food3  #unit	LTPPPPPP
R^  food3  chatter	UKPPPPPP
R^  food3  chatter(-	LTPPPPPP
R^  food3  detail	KVPPPPPP
R^  food3  detail(-	JVPPPPPP
R^  food3  energy	UKPPPPPP
R^  food3  food(-	F[PPPPPP
R^  food3 stop food()	UKPPPPPP
R^  measure  #03	NVPPPLPP
R^  measure  #04	UOPPPLPP
R^  measure  #exact	JOPPPVPP
R^  measure  chatter	XQPPPHPP
R^  measure  chatter(-	MMPPPWPP
R^  measure  food(-	KQPPPUPP
R^  measure  food1	QVPPPIPP
R^  measure  measure	INPPP[OP
R^  measure  measure()	JOPPPXOP
R^  measure  milk()	OLPPPUPP
R^  measure  seller	INPPPZPP
R^  measure  seller(-	MLPPPXPP
R^  measure  unknown3	TRPPPJPP
R^  measure()  food3	PMPPPTPP
R^  measure()  unknown3	OVPPPKPP
R^  seller  #02	UKPPPPPP
R^  seller  #03	UKPPPPPP
R^  seller  #unit	UKPPPPPP
R^  seller  chatter	SNPPPPPP
R^  seller  chatter(-	MSPPPPPP
R^  seller  detail(-	JWPPPPPP
R^  seller  food()	GZPPPOPP
R^  seller  food(-	D^PPPOPP
R^  seller  food3	LUPPPOPP
R^  seller  measure	UKPPPPPP
R^  seller  unknown3	IWPPPPPP
R^  seller(-  detail--	UKPPPPPP
R^  seller(-  food--	NUPPPNPP
R^  unknown1  chatter	VLPPPOPP
R^  unknown1  food2	JWPPPPPP
R^  unknown2  chatter	YIPPPOPP
R^  unknown2  detail(-	KUPPPPPP
R^  unknown2  food2	JVPPPPPP
R^  unknown2 and unknown2	LTPPPPPP
R^  unknown3  #02	ZFPPPPPP
R^  unknown3  #04	VJPPPPPP
R^  unknown3  #05	XHPPPPPP
R^  unknown3  #exact	KVPPPPPP
R^  unknown3  #w0	IWPPPPPP
R^  unknown3  chatter	WJPPPPPP
R^  unknown3  detail	KWPPPOPP
R^  unknown3  energy	XIPPPPPP
R^  unknown3  figure	UKPPPPPP
R^  unknown3  food()	IXPPPOPP
R^  unknown3  food(-	E\\PPPPPP
R^  unknown3  food2	NSPPPPPP
R^  unknown3  food3	GZPPPPPP
R^  unknown3  unknown1	XHPPPPPP
R^  unknown3 and food()	WIPPPPPP
R^  unknown3 and food3	VKPPPPPP
R^  unknown3 comma detail(-	LUPPPPPP
R^  unknown3 comma food()	JWPPPPPP
R^  unknown3 comma food(-	KVPPPPPP
R^  unknown3 line food(-	KVPPPPPP
R^  unknown3 stop food()	MSPPPPPP
Ra  chatter  #03	IWPPPPPP
Ra  chatter  detail	TLPPPPPP
Ra  chatter  food(-	WJPPPPPP
Ra  chatter  food1	KUPPPPPP
Ra  chatter  measure	[FPPPPPP
Ra  detail  detail	NUNPPPPP
Ra  detail  food()	LPWPOOPP
Ra  detail ^ ^	UPLPOPPP
Ra  detail(-  food-)	QQRONOOO
Ra  food()  food(-	VKPPPPPP
Ra  food()  food1	KOVPPPPP
Ra  food()  measure()	YHOPPPPP
Ra  food() ^ ^	POTOOPPP
Ra  food() and a	RTKPPPPP
Ra  food() and food()	PSMPPPPP
Ra  food() with food()	LVPPOPPP
Ra  food(-  food-)	PUOOOOOO
Ra  food2  food(-	WJPPPPPP
Ra  food3 ^ ^	NWMPOPPP
Ra  unknown2  food(-	VKPPPPPP
Ra  unknown2 ^ ^	IWNPQPPP
Ra  unknown3  food()	]DPPPPPP
Ra  unknown3  food2	KVPPPPPP
Ra  unknown3  measure	JVPPPPPP
Ra  unknown3 ^ ^	JYNPOPPP
Ra with food() ^ ^	PTMPOPPP
Rasize  #w1 ^ ^	KPPPPPUP
Rasize  food() ^ ^	ONUOOPPP
Rasize  food(-  food-)	MWMPPPPP
Raunit  #w2  food()	PVPPPKPP
Raunit  detail  detail	QOPPPPPP
Raunit  detail  food()	LWOPOPPP
Raunit  detail  food(-	SOOPOPPP
Raunit  detail(-  food--	PULPPPPP
Raunit  food()  chatter	JZNPPPPP
Raunit  food()  food()	TQKPPPPP
Raunit  food()  food(-	VMNPPPPP
Raunit  food()  unknown2	UJQPPPPP
Raunit  food() ^ ^	OOVONPPP
Raunit  food() and food()	PQOPPPPP
Raunit  food(-  food--	OVMPOPPP
Raunit  food2  food(-	WJPPPPPP
Raunit  food3  food()	WIPPPPPP
Raunit  unknown2  food(-	VMOPOOPP
Raunit  unknown3  food()	VKPPPPPP
Raunit  unknown3 ^ ^	LWOPPPPP
Raunit with food() and food()	PIWPPPPP
Rchatter  #01  chatter	VPPPPLOP
Rchatter  #01  food3	KPPPPRTP
Rchatter  #02  detail	MPPPPTOP
Rchatter  #02  unknown3	UPPPPMOP
Rchatter  #03 ^ ^	IPPPSOTQ
Rchatter  #exact  detail	TPPPPISP
Rchatter  #exact  food(-	NPPPPXLP
Rchatter  #exact  food3	OPPPPULP
Rchatter  #exact  measure	KPPPPVPP
Rchatter  #unit  food()	QOPPPVKP
Rchatter  #w0  food()	TOMPPSPN
Rchatter  #w0  food(-	KOPPPWOP
Rchatter  #w0 ^ ^	MOOOPNNY
Rchatter  #w0 with food()	NPPPPOUO
Rchatter  #w1  chatter	VPPPPLOP
Rchatter  #w1  food()	LPPPPVOP
Rchatter  #w1  food(-	LPPPSUMP
Rchatter  #w2  detail	LPPPPRSP
Rchatter  #w2 comma unknown1	TPPPPOLP
Rchatter  #w3  detail	LOPPPVOP
Rchatter  #w3  detail(-	NPPPPSOP
Rchatter  a  detail(-	KPPPPUPP
Rchatter  a  food1	SPPPPJSP
Rchatter  a  unknown1	UPPPPKPP
Rchatter  aunit  food()	TOPPPPNP
Rchatter  aunit ^ ^	LPPPPNQU
Rchatter  chatter  food()	JPQOWPPP
Rchatter  chatter  seller	UPPPLPPP
Rchatter  chatter  unknown1	KPPPVPPP
Rchatter  chatter ^ ^	TOPPOPOP
Rchatter  detail  chatter	SNQPOOPP
Rchatter  detail  food()	FSYPPPPP
Rchatter  detail  food3	MOTPPPPP
Rchatter  detail ^ ^	SOIOVPPP
Rchatter  detail with food()	LPOPVPPP
Rchatter  detail()  chatter	SNPPPPPP
Rchatter  detail()  food()	LPVPOPPP
Rchatter  detail(-  food-)	SLROROOO
Rchatter  energy  food()	OOPPPUPM
Rchatter  energy stop chatter	VPPPPMRK
Rchatter  figure  chatter	UNOPOPPP
Rchatter  food()  #02	LSMPUPPP
Rchatter  food()  #exact	KTMPTPPP
Rchatter  food()  #unit	JTPPRPPP
Rchatter  food()  detail	UNMPPPPP
Rchatter  food()  energy	VKPPPPPP
Rchatter  food()  food()	BTVOUPPP
Rchatter  food()  food(-	JQUOQPPP
Rchatter  food()  unknown1	XMLOPPPP
Rchatter  food()  unknown2	\\JKOPPPP
Rchatter  food()  unknown3	RJSPQPPP
Rchatter  food() ^ ^	UQJQPPOP
Rchatter  food() and a	LSOPRPPP
Rchatter  food() and aunit	MUNPRPPP
Rchatter  food() and detail(-	ITSPPPPP
Rchatter  food() and food()	KUROPPPP
Rchatter  food() and food(-	KSQPRPPP
Rchatter  food() colon food()	KUPPPPPP
Rchatter  food() comma chatter	VMOOOPPP
Rchatter  food() comma detail(-	QLTOPPPP
Rchatter  food() comma food()	FQWOSPPP
Rchatter  food() line figure	MTPPPPPP
Rchatter  food() stop a	SMPPPPPP
Rchatter  food() stop aunit	VKPPPPPP
Rchatter  food() stop detail(-	VJPPPPPP
Rchatter  food() stop food()	VJPPPPPP
Rchatter  food() stop food(-	UKPPPPPP
Rchatter  food() stop unknown1	ULPPPPPP
Rchatter  food() with aunit	LPUPPPPP
Rchatter  food() with chatter	KVOQOPPP
Rchatter  food() with detail(-	JXOPPPPP
Rchatter  food() with food()	E[QPOPPP
Rchatter  food() with food(-	MTQOPPPP
Rchatter  food() with unknown1	WIPPPPPP
Rchatter  food() with unknown2	WJPPPPPP
Rchatter  food(-  food-)	RNTOPOOO
Rchatter  food1  food()	KRSPPPPP
Rchatter  food2  food()	OORPROPP
Rchatter  food2 ^ ^	ULOQQPOP
Rchatter  food3 ^ ^	WNNOOPOP
Rchatter  food3 and food()	JPWPPPPP
Rchatter  measure  chatter	TPOOPLRP
Rchatter  measure  food(-	LPPPQUNP
Rchatter  measure  measure	MOPPUQNO
Rchatter  measure ^ ^	WQPONOMO
Rchatter  measure()  food()	NPPPOUOP
Rchatter  measure()  food(-	OOPPPRPP
Rchatter  unknown2  food()	KOWPPOPP
Rchatter  unknown3 ^ ^	WNNOQOOO
Rchatter  unknown3 and food()	HPXPPPPP
Rchatter and food()  chatter	IXOPPPPP
Rchatter colon food(-  food-)	MUOPOPPP
Rchatter comma #02  food()	MPPPPSPP
Rchatter comma #02  unknown2	UPPPPLPP
Rchatter comma a  food()	JPPPPWPP
Rchatter comma a  food(-	UPPPPKPP
Rchatter comma food()  #unit	PRNPPPPP
Rchatter comma food()  chatter	TQMOOPOP
Rchatter comma food()  food()	JQUPPPPP
Rchatter comma food()  unknown1	UMNPPPPP
Rchatter line food(-  food-)	OTMPPPPP
Rchatter stop food()  food()	RKPPSPPP
Rchatter with a  chatter	MPPPPTPP
Rchatter with a  food()	VPPPPKPP
Rchatter with a  food2	VPPPPJPP
Rchatter with food()  chatter	TQLPOPPP
Rchatter with food()  food1	VPKPPPPP
Rchatter with food()  food2	LOVPPPPP
Rchatter with food() and a	PTMPPPPP
Rchatter with food() and chatter	OTNPPPPP
Rchatter with food() and detail	NLWPPPPP
Rchatter with food2 ^ ^	QNTPMPPP
Rchatter()  food(-  food-)	PKNSUPPP
Rchatter(-  food-) ^ ^	UNMPQPPP
Rchatter(-  food--  food-)	OOMPWOOP
Rdetail  #05 ^ ^	KOPPPPPU
Rdetail  #exact  food()	QPPPPSMP
Rdetail  #exact  food(-	PPPPPJWP
Rdetail  #w0  food()	NPVPPOOO
Rdetail  a  chatter	LPPPPKYP
Rdetail  a  food()	OPPPPWLP
Rdetail  a  food(-	QPPPPUKP
Rdetail  a ^ ^	KPPPPNXP
Rdetail  a with food()	OPPPPKVP
Rdetail  aunit  chatter	MPPPPOTP
Rdetail  aunit  food()	OPPPPWJP
Rdetail  aunit  food(-	UPPPPMOP
Rdetail  aunit ^ ^	KPPPPPVO
Rdetail  detail  detail	NSJPVPPP
Rdetail  detail  food()	ISNPXPPP
Rdetail  detail  food(-	PQONSPPP
Rdetail  detail  measure	PPVNLPPP
Rdetail  detail()  food()	KROPVPOP
Rdetail  detail(-  food-)	ONJP[PPP
Rdetail  detail(-  food--	PKOPWPPP
Rdetail  food()  chatter	UMNPQPPP
Rdetail  food()  detail(-	PNOPTPPP
Rdetail  food()  food()	LSJPXPPP
Rdetail  food()  food(-	PNJPYPPP
Rdetail  food()  food2	OMPPTPPP
Rdetail  food() ^ ^	OQLMXPPP
Rdetail  food() and a	NTMPRPPP
Rdetail  food() and aunit	NVNPOPPP
Rdetail  food() and food()	LQKPXPPP
Rdetail  food() and food(-	PPKPVPPP
Rdetail  food() comma food()	NPJPXPPP
Rdetail  food() with food()	JRVONPPP
Rdetail  food(-  food-)	NPHO]OOO
Rdetail  food(-  food--	OOPPSPPP
Rdetail  food(- and food-)	SKPPRPPP
Rdetail  food2  food()	JSOPTPPP
Rdetail  food2 ^ ^	NTMOSPPP
Rdetail  measure  chatter	LPNPQOVP
Rdetail  measure  measure	OPMPOOWO
Rdetail  measure ^ ^	PPLPPPVO
Rdetail  unknown2 ^ ^	SPSPKPPP
Rdetail  unknown3  food()	NNSPRPPP
Rdetail  unknown3 ^ ^	LNNOYPPP
Rdetail and detail  chatter	NPNPUPPP
Rdetail colon detail ^ ^	OPMPUPPP
Rdetail colon food(-  food-)	RLJPWPPP
Rdetail comma #exact ^ ^	OPPPPOVL
Rdetail comma chatter  detail	JPTPRPPP
Rdetail comma detail comma detail	PPPNRPPP
Rdetail comma food()  #exact	PXIPPPPP
Rdetail comma food()  #unit	PUKPPPPP
Rdetail comma food()  chatter	UKPPPPPP
Rdetail comma measure comma #exact	OPNPVONP
Rdetail stop food() ^ ^	PKPPUPPP
Rdetail with detail  food()	OLTPSPPP
Rdetail with detail ^ ^	TNLPSPPP
Rdetail with food()  food()	LNWPOPPP
Rdetail with food() ^ ^	NKTPUPPP
Rdetail with food() and food()	OKRPTPPP
Rdetail with food() and food(-	PTMPPPPP
Rdetail with food(-  food-)	OKSPTPPP
Rdetail with food2  food()	LNVOROPP
Rdetail with unknown3 ^ ^	LOVPPPPP
Rdetail()  detail  food()	KWQPNPPP
Rdetail()  detail(-  food-)	OPLPUPPP
Rdetail()  food()  food()	MTNPQPPP
Rdetail()  food() ^ ^	PPJPWPPP
Rdetail()  food() and food(-	PPLPTPPP
Rdetail()  food3  food()	OOMPUPPP
Rdetail() and food() ^ ^	PMMPVPPP
Rdetail() stop food(-  food-)	PMPPTPPP
Rdetail() stop unknown1  food()	LPPPTPPP
Rdetail() with detail(-  food-)	PNNPTPPP
Rdetail(-  detail--  food-)	OOMOXOOO
Rdetail(-  food-)  #exact	PWOPJPPP
Rdetail(-  food-)  food()	OQLPTPPP
Rdetail(-  food-) ^ ^	IULOXPOO
Rdetail(-  food--  food-)	QNLOYOOO
Renergy  #exact  food()	SPPPPMPP
Renergy  aunit ^ ^	TPPPPOMP
Rfigure  figure  unknown1	JVPPPPPP
Rfigure  measure ^ ^	IPVPOPRP
Rfood()  #0/00  food()	PPOPNXLP
Rfood()  #01  food()	PPPPOVLP
Rfood()  #01 ^ ^	NPPPNNVP
Rfood()  #02  chatter(-	PPPPRSLP
Rfood()  #02  detail	PPPPVLNP
Rfood()  #02  detail(-	NPPPPVLP
Rfood()  #02  figure	MPPPOOUP
Rfood()  #02  food3	PPPPOMUP
Rfood()  #02  unknown2	NPPPOMVP
Rfood()  #02  unknown3	VPPPOQJP
Rfood()  #02 ^ ^	MPPPNOUR
Rfood()  #03  chatter	KPPPSOSP
Rfood()  #03  detail	OPPPOTMP
Rfood()  #03 ^ ^	QPPPMOSP
Rfood()  #04  chatter	MPPPMPVP
Rfood()  #05  food()	KPPPMPXP
Rfood()  #05 ^ ^	NOPPNPVP
Rfood()  #exact  chatter	SPPPOMLT
Rfood()  #exact  detail	QPPPQMOR
Rfood()  #exact  unknown1	SPPPPPKR
Rfood()  #exact comma food()	PPPPPNUN
Rfood()  #unit  #01	PPPPPMTP
Rfood()  #unit  #exact	PPPPPNSP
Rfood()  #unit  detail(-	PPPPOTMP
Rfood()  #unit  food(-	PPPPPVKP
Rfood()  #w0  food()	PQRPORMO
Rfood()  #w0  food3	OPPPTMPP
Rfood()  #w0 ^ ^	OPOPSPSM
Rfood()  #w2  chatter	NOPPOPTP
Rfood()  a  food()	RPPPJTPP
Rfood()  a  food1	TPPPPLPP
Rfood()  a  unknown2	VPPPLOPP
Rfood()  aunit  food()	OPPPNVNP
Rfood()  chatter  #02	TPPPMPPP
Rfood()  chatter  #unit	SPPPNPPP
Rfood()  chatter  chatter	XNQOLPOO
Rfood()  chatter  food3	UONPNPPP
Rfood()  chatter  measure	UPPPLPPP
Rfood()  chatter  unknown1	WPOPKPPP
Rfood()  chatter  unknown2	PPVPKPPP
Rfood()  chatter  unknown3	YPMPJPPP
Rfood()  chatter ^ ^	UONPNPPP
Rfood()  chatter with food()	XONPMPPP
Rfood()  detail  #exact	NLXPNPPP
Rfood()  detail  chatter	[NMOLPPP
Rfood()  detail  detail	TNSQKPPP
Rfood()  detail  detail(-	NQNPTPPP
Rfood()  detail  figure	WPKPNPPP
Rfood()  detail  food()	IYQOOPPP
Rfood()  detail  food(-	JPOPWPPP
Rfood()  detail  measure	QNPTMPPP
Rfood()  detail  unknown1	VPMPNPPP
Rfood()  detail  unknown3	TOSPIPPP
Rfood()  detail ^ ^	ONVSJPPP
Rfood()  detail and food()	MPNPUPPP
Rfood()  detail comma chatter	OPMPTPPP
Rfood()  detail with aunit	PPTPLPPP
Rfood()  detail with detail	VOLPOPPP
Rfood()  detail with detail(-	WPMPLPPP
Rfood()  detail with food()	\`NFPNPPP
Rfood()  detail with food(-	VONPNPPP
Rfood()  detail with food2	WNMPOPPP
Rfood()  detail with food3	LPSRNPPP
Rfood()  detail with unknown3	VPKPOPPP
Rfood()  detail()  food()	OVPPLPPP
Rfood()  detail(-  food-)	PUSOKPOP
Rfood()  figure  chatter	WNPPLPOP
Rfood()  food()  #0/00	PTOPLPPP
Rfood()  food()  #01	PSPPNPPP
Rfood()  food()  #03	PTPPMPPP
Rfood()  food()  #exact	ONQPRPPP
Rfood()  food()  #unit	O[MPJPPP
Rfood()  food()  #w1	TPKPRPPP
Rfood()  food()  chatter	OIRPVPPP
Rfood()  food()  chatter(-	OUMPOPPP
Rfood()  food()  detail	PKSPSPPP
Rfood()  food()  detail(-	OTPPNPPP
Rfood()  food()  food()	MUUOKPOO
Rfood()  food()  food(-	OURPKPPP
Rfood()  food()  food1	QNMPUPPP
Rfood()  food()  food2	PNWPJPPP
Rfood()  food()  food3	PMTPOPPP
Rfood()  food()  unknown1	SMPRNPPP
Rfood()  food()  unknown3	URQPHPPP
Rfood()  food() ^ ^	NVSOJPOP
Rfood()  food() and #unit	PLTPPPPP
Rfood()  food() and aunit	PPLPUPPP
Rfood()  food() and detail(-	PPUPLPPP
Rfood()  food() and food()	QJZPLPPP
Rfood()  food() and food2	POTPNPPP
Rfood()  food() colon food()	PKOPVPPP
Rfood()  food() comma #exact	PMPPTPPP
Rfood()  food() comma chatter	PP[PGPPP
Rfood()  food() comma detail	OLQPUPPP
Rfood()  food() comma food()	POMPUPPP
Rfood()  food() comma food(-	PPHPXPPP
Rfood()  food() line chatter	PUPPKPPP
Rfood()  food() stop #01	PPVPJPPP
Rfood()  food() with #w0	PLOPTPPP
Rfood()  food() with food()	SOOPOPPP
Rfood()  food(-  food-)	OVTOIPOP
Rfood()  food1  #03	UPPPKPPP
Rfood()  food1  chatter	UPQPJPPP
Rfood()  food1  food()	LOXPNPPP
Rfood()  food1 ^ ^	RONPQPPP
Rfood()  food1 with food()	VPNPLPPP
Rfood()  food2  detail	USOPJPPP
Rfood()  food2  food()	NRYPGPPP
Rfood()  food2  food(-	OUPPLPPP
Rfood()  food2  unknown3	WPMPLPPP
Rfood()  food2 ^ ^	OOMOXPOO
Rfood()  food2 with aunit	SPPPMPPP
Rfood()  food2 with food()	YNPPJPPP
Rfood()  food3  #unit	NMLPYPPP
Rfood()  food3  food()	QTQPLPPP
Rfood()  food3  food3	RRSPIPPP
Rfood()  food3  unknown3	MPTPOPPP
Rfood()  food3 ^ ^	MPQPTPOP
Rfood()  food3 comma food()	PPKPVPPP
Rfood()  food3 with food(-	PPUPKPPP
Rfood()  measure  #unit	PPPPPVLP
Rfood()  measure  #w1	XPOPKOOP
Rfood()  measure  food()	PQTPNSKO
Rfood()  measure  food(-	PPNPRUKP
Rfood()  measure  measure()	OPOPMLSV
Rfood()  measure  unknown1	PPTPNOPP
Rfood()  measure  unknown2	SPPPPMPP
Rfood()  measure  unknown3	SSRPNOJP
Rfood()  measure ^ ^	PPOOUOOO
Rfood()  measure()  chatter	NPPPSQOO
Rfood()  measure(-  food-)	OURPLPOP
Rfood()  milk(-  food-)	PTPPLPPP
Rfood()  unknown1  #01	JPPPVPPP
Rfood()  unknown1  chatter	ZPPPHPPP
Rfood()  unknown1  food()	ZOSPFPOP
Rfood()  unknown1  unknown1	UPPPLPPP
Rfood()  unknown1  unknown3	TPPPLPPP
Rfood()  unknown2  chatter	ZPNPJPOP
Rfood()  unknown2 and food()	MPPPTPPP
Rfood()  unknown2 with food()	WOOPMPPP
Rfood()  unknown3  #exact	LKOPZPPP
Rfood()  unknown3  chatter	YONOLPPP
Rfood()  unknown3  detail	MNRPSPPP
Rfood()  unknown3  food()	MTSQKPPP
Rfood()  unknown3  measure	NURPJPPP
Rfood()  unknown3  measure()	MOOPUPPP
Rfood()  unknown3 with food(-	VOOPLPPP
Rfood()  unknown3 with unknown3	NMOPWPPP
Rfood() and aunit  food()	LOOOOYOO
Rfood() and detail  food()	OQTPNPPP
Rfood() and detail  unknown3	NVNPNPPP
Rfood() and detail ^ ^	WPJPOPPP
Rfood() and detail with food()	VPLPOPPP
Rfood() and energy  food()	PPPPNUOO
Rfood() and food()  #exact	PTSPIPPP
Rfood() and food()  chatter	RYPQEPPP
Rfood() and food()  detail(-	PLPPUPPP
Rfood() and food()  energy	PXPPIPPP
Rfood() and food()  food()	OFMP^PPP
Rfood() and food()  food(-	PJPPWPPP
Rfood() and food()  food2	PJQPUPPP
Rfood() and food()  unknown3	PSMPPPPP
Rfood() and food() ^ ^	PVTRFOOO
Rfood() and food() and a	PSPPNPPP
Rfood() and food() and food()	PROPPPPP
Rfood() and food() comma chatter	QTMPOPPP
Rfood() and food() comma detail	PJPPWPPP
Rfood() and food() stop chatter	PUPPLPPP
Rfood() and food() with food(-	PJQPUPPP
Rfood() and food(-  food-)	OJSPUOOO
Rfood() and food3  food()	PVNPMPPP
Rfood() and unknown3  chatter	TNRPNPPP
Rfood() and unknown3 ^ ^	MQUPNPPP
Rfood() colon #01  food()	OPPPNVMP
Rfood() colon #02  food()	PPPPPULP
Rfood() colon #02 ^ ^	NPPPPNTP
Rfood() colon #exact  food()	PPPPPULP
Rfood() colon detail  food()	TNQPMPPP
Rfood() colon detail(-  food-)	PPRPNPPP
Rfood() colon food() and detail()	PPMPTPPP
Rfood() colon food(-  food-)	OLWPNPPP
Rfood() colon food3  food()	OOUPMPPP
Rfood() colon unknown3 ^ ^	NOUPPPPP
Rfood() comma #exact  chatter	OPPPPLTQ
Rfood() comma #exact  food()	PPPPPWKO
Rfood() comma #exact ^ ^	OPPPPOMU
Rfood() comma #unit  food()	PPOPPZJO
Rfood() comma #unit ^ ^	OPPPPPMU
Rfood() comma #w0  food()	TOQPOPNO
Rfood() comma chatter  chatter	POVPLPPP
Rfood() comma chatter  detail	KPUPQPPP
Rfood() comma chatter  food1	TPNPNPPP
Rfood() comma chatter with food()	KPQPTPPP
Rfood() comma detail  detail	ROJPUPPP
Rfood() comma detail  food(-	TRKPOPPP
Rfood() comma detail  food1	MPMPVPPP
Rfood() comma detail and detail	NPSPOPPP
Rfood() comma detail colon detail	PPUPKPPP
Rfood() comma detail comma #unit	NNWPNPPP
Rfood() comma detail comma chatter	QPVPJPPP
Rfood() comma detail comma detail	PPZPHPPP
Rfood() comma detail with chatter	NPWPKPPP
Rfood() comma detail with food()	NOMPVPPP
Rfood() comma energy  food()	OPPPPXKN
Rfood() comma food()  #exact	PaBPNPPP
Rfood() comma food()  #unit	P\\GPMPPP
Rfood() comma food()  chatter	TJXPKPPP
Rfood() comma food()  detail	QGWPPPPP
Rfood() comma food()  energy	OWKPPPPP
Rfood() comma food()  food()	OLWPNPPP
Rfood() comma food()  measure	RLRPPPPP
Rfood() comma food()  unknown2	VLPPNPPP
Rfood() comma food() and detail	PJPPWPPP
Rfood() comma food() and food()	PKPPVPPP
Rfood() comma food() colon food()	POOPSPPP
Rfood() comma food() comma chatter	PLWPMPPP
Rfood() comma food() comma detail(-	PVNPMPPP
Rfood() comma food() comma food(-	OWMPNPPP
Rfood() comma food() with chatter	RMTPNPPP
Rfood() comma food() with food()	PKTPRPPP
Rfood() comma food() with measure	PXHPPPPP
Rfood() comma food(- and food-)	POTPNPPP
Rfood() comma food1  chatter	UPOPMPPP
Rfood() comma food2  #exact	PULPPPPP
Rfood() comma food2  chatter	QOUPKPPP
Rfood() comma food2 with food()	TPKPQPPP
Rfood() comma food3  chatter	VONPMPPP
Rfood() comma food3  food()	VOOPLPPP
Rfood() comma measure  food()	NNNPO[NN
Rfood() comma measure  food(-	OOMPOXOO
Rfood() comma measure comma detail	NPWPLPOP
Rfood() comma unknown2  chatter	WOLPOPPP
Rfood() comma unknown2  detail	JPVPPPPP
Rfood() line food() line food()	ONUPNPPP
Rfood() line measure  food()	NOOPOUPP
Rfood() stop a  chatter	LPPPPVNP
Rfood() stop a  detail	UPPPPKPP
Rfood() stop detail(-  food-)	SSLPOPPP
Rfood() stop food() ^ ^	OUMPOPPP
Rfood() stop food() stop food(-	PSNPOPPP
Rfood() stop food(-  food-)	OWMPOPPP
Rfood() with #02  food()	LPOPPVOP
Rfood() with #unit  food()	NPPPPUOP
Rfood() with #unit ^ ^	UPPPPONO
Rfood() with a  chatter	SPPPTKOP
Rfood() with a  detail	TPPPOMPP
Rfood() with a  food()	IPPPTTPP
Rfood() with a  food3	NPPPLVPP
Rfood() with aunit  food()	KOPPOXPP
Rfood() with aunit  food(-	JPPPPVPP
Rfood() with chatter ^ ^	UOLPQPPP
Rfood() with chatter comma chatter	NOUPNPPP
Rfood() with detail  food(-	SLRPOPPP
Rfood() with detail  food2	KPOPVPPP
Rfood() with detail ^ ^	POUPKPPP
Rfood() with detail(-  food--	PTNPOPPP
Rfood() with food()  #w1	PTLPPPPP
Rfood() with food()  chatter	SVMOMOPP
Rfood() with food()  food()	OJWOROPP
Rfood() with food()  food1	TLQPOPPP
Rfood() with food()  food2	TKRPNPPP
Rfood() with food()  measure	PUIPQPPP
Rfood() with food()  unknown2	WMMPOPPP
Rfood() with food() ^ ^	OTPOOPOP
Rfood() with food() and #02	OQQPOPPP
Rfood() with food() and a	OVNPNPPP
Rfood() with food() and chatter(-	PVKPOPPP
Rfood() with food() and detail(-	PUJPRPPP
Rfood() with food() and food()	PNVPLPPP
Rfood() with food() and food2	VJNPQPPP
Rfood() with food() and food3	XJNPOPPP
Rfood() with food() and unknown3	UIRPPPPP
Rfood() with food() comma #exact	PNLPVPPP
Rfood() with food() comma chatter	NRNPTOPP
Rfood() with food() comma detail	OKMPZPPP
Rfood() with food() comma food()	OJYPOPPP
Rfood() with food() stop a	OTNPOPPP
Rfood() with food() with chatter	PMVPNPPP
Rfood() with food() with food()	PMSPPPPP
Rfood() with food1  food()	LUPPOPPP
Rfood() with food3  chatter	WMMPOPPP
Rfood() with food3  food()	MNWPOPPP
Rfood() with food3 and food()	OWKPPPPP
Rfood() with food3 and food(-	OLVPOPPP
Rfood() with measure  food()	KOSPOUPP
Rfood() with measure ^ ^	UOOPOPNP
Rfood() with unknown2  food()	INYPPPPP
Rfood() with unknown2 ^ ^	UOOPNPPP
Rfood() with unknown3  food()	KRSPOPPP
Rfood() with unknown3 and food()	MOVPOPPP
Rfood(-  detail--  food-)	OORPRPOP
Rfood(-  food-)  chatter	QJNOYOOO
Rfood(-  food-)  detail(-	PURPIPPP
Rfood(-  food-)  energy	POKPVPPP
Rfood(-  food-)  food()	OWQPJPPP
Rfood(-  food-)  food2	RNRPNPPP
Rfood(-  food-)  unknown1	PNMPVPPP
Rfood(-  food-) and food(-	PLNPVPPP
Rfood(-  food-) comma food()	POMPUPPP
Rfood(-  food--  food-)	QNROSOOO
Rfood(-  food--  food--	PNMPVPPP
Rfood(-  measure--  food-)	OONOVOOO
Rfood(- and food-)  #exact	PNPPSPPP
Rfood(- and food-)  food(-	PLPPUPPP
Rfood(- and food-) with aunit	PWPPJPPP
Rfood(- and food-) with chatter	OVQPJPPP
Rfood(- and food--  food-)	OPNOVOOO
Rfood(- with food-)  #exact	PMNPUPPP
Rfood(- with food-) and food()	PTRPJPPP
Rfood-)  #01  detail(-	PPPPPVJP
Rfood-)  #01  food(-	PPPPOSMP
Rfood-)  #01size  food()	PPPPPVJP
Rfood-)  #02  detail(-	PPPPPWIP
Rfood-)  #02  food()	OPPPOQRP
Rfood-)  #02  unknown1	PPPPPMSP
Rfood-)  #02  unknown3	QPRPQQJP
Rfood-)  #02 ^ ^	LPPPOPVP
Rfood-)  #04  food()	NPUPNMRP
Rfood-)  #04  unknown3	VPPPPPKP
Rfood-)  #05  unknown3	WPNPNOOP
Rfood-)  #exact  chatter	OPPPOJWR
Rfood-)  #exact  food()	OPPPTMQO
Rfood-)  #exact  measure(-	PPPPPTMP
Rfood-)  #exact  unknown1	PPPPOLVO
Rfood-)  #exact  unknown3	NPPPOXKP
Rfood-)  #unit  chatter	OPOPOMWO
Rfood-)  #unit  chatter(-	PPPPPUKP
Rfood-)  #unit  detail	PPTPPMPP
Rfood-)  #unit  food(-	PPPPOTNP
Rfood-)  #unit  unknown1	PPTPPLQP
Rfood-)  #w0 ^ ^	OPPPOPVM
Rfood-)  #w2  food()	OSPPMROP
Rfood-)  a  food()	NPPPMVPP
Rfood-)  chatter  chatter	YQNPJPPP
Rfood-)  chatter  detail	ZOLPKPPP
Rfood-)  chatter  food()	JUVPLPPP
Rfood-)  chatter  unknown1	SPPPNPPP
Rfood-)  chatter  unknown3	UOOPLPPP
Rfood-)  chatter(-  food-)	RTSPHPPP
Rfood-)  chatter(-  food--	PTPPMPPP
Rfood-)  detail  #exact	NMZPKPPP
Rfood-)  detail  #unit	UMSPLPPP
Rfood-)  detail  #w1	XOLPNPPP
Rfood-)  detail  chatter	UOSOJPPP
Rfood-)  detail  figure	RPRPLPPP
Rfood-)  detail  food()	KZPOLPPP
Rfood-)  detail  unknown1	ONVONPPP
Rfood-)  detail ^ ^	MPTQNPPP
Rfood-)  detail with food()	ZNMPLPPP
Rfood-)  detail()  food()	OPVPKPPP
Rfood-)  detail(-  food-)	OSTOKPOP
Rfood-)  figure ^ ^	WPPPJPPP
Rfood-)  food()  #01	PZKPLPPP
Rfood-)  food()  #02	PUNPMPPP
Rfood-)  food()  a	PUOPLPPP
Rfood-)  food()  chatter(-	PURPJPPP
Rfood-)  food()  detail(-	PXNPKPPP
Rfood-)  food()  food()	OVTPHPPP
Rfood-)  food()  food(-	OXNPLPPP
Rfood-)  food()  food2	QJTPQPPP
Rfood-)  food()  food3	PTUPGPPP
Rfood-)  food()  unknown1	PLTPQPPP
Rfood-)  food()  unknown2	OQTPLPPP
Rfood-)  food() ^ ^	NSSOMPPP
Rfood-)  food() and #unit	PPJPVPPP
Rfood-)  food() and food()	PPXPHPPP
Rfood-)  food() colon food()	PMOPTPPP
Rfood-)  food() comma food()	PLYPKPPP
Rfood-)  food() comma food(-	POWPJPPP
Rfood-)  food() with detail	POLPVPPP
Rfood-)  food() with detail(-	PKTPQPPP
Rfood-)  food() with food()	RIMPXPPP
Rfood-)  food() with food2	SKOPSPPP
Rfood-)  food() with measure	TNRPLPPP
Rfood-)  food(-  detail--	PWPPJPPP
Rfood-)  food(-  food-)	PVROJOOP
Rfood-)  food(-  food--	POUPLPPP
Rfood-)  food1  chatter	YPPPHPPP
Rfood-)  food1  food()	MTRPMPPP
Rfood-)  food1 with food()	WPOPKPPP
Rfood-)  food1 with food(-	TPOPMPPP
Rfood-)  food2  chatter	SOMPRPPP
Rfood-)  food2  detail	VPNPMPPP
Rfood-)  food2  food()	ORVPIPPP
Rfood-)  food2  food2	TOSPKPPP
Rfood-)  food2  unknown1	VPPPKPPP
Rfood-)  food2 ^ ^	LSSPPPPP
Rfood-)  food3  chatter	XNQPJPPP
Rfood-)  food3  detail	XOMPMPPP
Rfood-)  food3  food()	OTSPKPPP
Rfood-)  food3  food(-	OOVPLPPP
Rfood-)  food3  food1	NURPKPPP
Rfood-)  food3  food3	QOTPLPPP
Rfood-)  food3  unknown3	VQMPKPPP
Rfood-)  food3 ^ ^	XOOPKPPP
Rfood-)  measure  #01	OPPPMMWP
Rfood-)  measure  #unit	PTPPKORP
Rfood-)  measure  detail	OONPSLUP
Rfood-)  measure  food()	QQOPP\\DP
Rfood-)  measure  measure	OPOPJOWQ
Rfood-)  measure ^ ^	MPSPNPUO
Rfood-)  measure and a	OPRPXPHP
Rfood-)  measure with chatter	RPSPMPNP
Rfood-)  seller  #unit	LPPPUPPP
Rfood-)  unknown1  chatter	WPPPKPPP
Rfood-)  unknown1  detail	JPPPVPPP
Rfood-)  unknown1  food()	VPUPFPPP
Rfood-)  unknown2  food()	LURPLPPP
Rfood-)  unknown2  food2	VPOPKPPP
Rfood-)  unknown2 ^ ^	TRNPLPPP
Rfood-)  unknown2 with food()	VOOPMPPP
Rfood-)  unknown3  food()	KWSPLPPP
Rfood-)  unknown3  food2	WMOPNPPP
Rfood-)  unknown3  food3	UMSPLPPP
Rfood-)  unknown3  unknown3	[MMPLPPP
Rfood-)  unknown3 ^ ^	QQRPNPPP
Rfood-) and a  chatter	SPPPPJSP
Rfood-) and a  detail	SPPPPNPP
Rfood-) and a  food(-	LPPPOUPP
Rfood-) and a  food3	NPPPPRPP
Rfood-) and chatter  chatter	WOPPKPPP
Rfood-) and chatter  food()	QSMPPPPP
Rfood-) and chatter ^ ^	SOPPOPPP
Rfood-) and chatter(-  food-)	OMRPTPPP
Rfood-) and detail  food()	MRSPOPPP
Rfood-) and detail  food(-	NXOPKPPP
Rfood-) and detail(-  food-)	OTNOQOOO
Rfood-) and detail(-  food--	PUNPMPPP
Rfood-) and food()  chatter	QTRPIPPP
Rfood-) and food()  detail	POMPUPPP
Rfood-) and food()  food()	PLPPTPPP
Rfood-) and food()  food(-	PKOPVPPP
Rfood-) and food() ^ ^	NYSPIPPP
Rfood-) and food() comma unknown2	PSPPNPPP
Rfood-) and food() with a	PJPPVPPP
Rfood-) and food1  food()	OVNPMPPP
Rfood-) colon #01  food()	PPOPNUOP
Rfood-) colon #exact  food()	PPPPPWJP
Rfood-) colon #unit  food()	PPOPPTMP
Rfood-) colon detail  food()	QNWPKPPP
Rfood-) colon energy ^ ^	PPPPPPUL
Rfood-) colon food()  chatter	VOKPOPPP
Rfood-) colon food() comma food()	MRTPMPPP
Rfood-) colon food(-  food-)	PNTPPPPP
Rfood-) colon food3 comma food()	OOVPLPPP
Rfood-) comma #02  unknown3	MOPPOXMP
Rfood-) comma #exact  food()	PPPPPULP
Rfood-) comma #exact  food(-	PPPPPVKP
Rfood-) comma #exact  unknown3	PPPPPTMP
Rfood-) comma #exact ^ ^	PPPPPNUM
Rfood-) comma #unit  food()	OPOPPXLO
Rfood-) comma #unit ^ ^	OPPPPONT
Rfood-) comma #w0  food()	QPNPOTNO
Rfood-) comma #w0 ^ ^	OPPPPPTN
Rfood-) comma a  chatter	MPPPPMWP
Rfood-) comma a  detail(-	VPPPPJPP
Rfood-) comma a  food(-	MPPPOUOP
Rfood-) comma chatter  chatter	RORPNPPP
Rfood-) comma chatter  detail	NPTPOPPP
Rfood-) comma chatter  food()	TPNPOPPP
Rfood-) comma chatter  food2	KPPPUPPP
Rfood-) comma chatter  unknown1	VPOPLPPP
Rfood-) comma chatter(-  food-)	OUROLPOP
Rfood-) comma detail  chatter	KPXPMPPP
Rfood-) comma detail  food()	ORSPLPPP
Rfood-) comma detail and detail	QPOPPPPP
Rfood-) comma detail colon detail	OPKPWPPP
Rfood-) comma detail comma chatter	QPWPHPPP
Rfood-) comma detail comma detail	NONOWPPP
Rfood-) comma detail with aunit	UPMPNPPP
Rfood-) comma detail with food()	NPOPTPPP
Rfood-) comma detail(-  food--	PYLPMPPP
Rfood-) comma food()  #exact	P_EPLPPP
Rfood-) comma food()  #w1	PMTPOPPP
Rfood-) comma food()  chatter	TMUPKPPP
Rfood-) comma food()  detail	OHYPPPPP
Rfood-) comma food()  detail(-	PLUPPPPP
Rfood-) comma food()  food()	RJPPUPPP
Rfood-) comma food()  food2	PNVPMPPP
Rfood-) comma food() comma #exact	PVNPLPPP
Rfood-) comma food() comma detail	PJRPTPPP
Rfood-) comma food() comma detail(-	PYIPNPPP
Rfood-) comma food() comma food()	PWMPNPPP
Rfood-) comma food() comma food(-	PZJPMPPP
Rfood-) comma food() comma measure	PUKPPPPP
Rfood-) comma food() comma unknown3	PVKPOPPP
Rfood-) comma food() with a	PMTPOPPP
Rfood-) comma food() with food()	UKPPQPPP
Rfood-) comma food() with food(-	PLUPOPPP
Rfood-) comma food() with food3	PMVPMPPP
Rfood-) comma food(-  food--	PXKPMPPP
Rfood-) comma food(- and food--	PVNPLPPP
Rfood-) comma food2  chatter	PPVPKPPP
Rfood-) comma food2  food()	TPQPLPPP
Rfood-) comma food2  food2	OPUPMPPP
Rfood-) comma measure  chatter	QORPLOTP
Rfood-) comma measure  food()	VNNPNRNO
Rfood-) comma measure  measure	OPPPOOOU
Rfood-) comma measure comma detail	NPNPVPOP
Rfood-) comma measure comma food3	NPOPUPOP
Rfood-) comma unknown1  food()	LPOPUPPP
Rfood-) comma unknown1  food2	KPPPWPPP
Rfood-) comma unknown1  unknown1	SPPPNPPP
Rfood-) comma unknown3 ^ ^	JZOPNPPP
Rfood-) comma unknown3 comma food(-	MYMPNPPP
Rfood-) line #02 colon #exact	UPPPPLPP
Rfood-) line chatter(-  food-)	OUNPOOPP
Rfood-) line food() line detail(-	PTMPPPPP
Rfood-) line food() line food(-	PVKPOPPP
Rfood-) stop detail(-  food-)	PRQPNPPP
Rfood-) stop food() ^ ^	PTNPOPPP
Rfood-) stop food() and food()	PJVPPPPP
Rfood-) stop food() stop detail(-	PULPOPPP
Rfood-) stop food() stop food()	OXLPNPPP
Rfood-) stop unknown2 ^ ^	LOVPOPPP
Rfood-) with #02  food()	NPOPPUNP
Rfood-) with #02  unknown3	SPPPPNPP
Rfood-) with #w0  food()	OONPPVOO
Rfood-) with a  detail	JPPPOXPP
Rfood-) with aunit  food()	KPPPPVPP
Rfood-) with aunit  unknown1	UPPPPLPP
Rfood-) with chatter with food()	MPNPUPPP
Rfood-) with chatter(-  food-)	STNOMOPP
Rfood-) with detail  food()	PPUONOPP
Rfood-) with detail  food(-	UQMPNPPP
Rfood-) with detail  unknown2	WPMPMPPP
Rfood-) with detail ^ ^	OXNPLPPP
Rfood-) with detail(-  food-)	ONTOQOPO
Rfood-) with food()  #exact	PLUPOPPP
Rfood-) with food()  chatter(-	PULPPPPP
Rfood-) with food()  food()	NOUPOPPP
Rfood-) with food() and aunit	PWKPOPPP
Rfood-) with food() and food()	PNUPNPPP
Rfood-) with food() and food2	PJVPPPPP
Rfood-) with food() comma #w0	PUMPNPPP
Rfood-) with food() comma chatter	OTSPKPPP
Rfood-) with food() comma detail	PMNPUPPP
Rfood-) with food() comma food()	PKZPLPPP
Rfood-) with food() with a	PVOPKPPP
Rfood-) with food() with food()	OONPSPPP
Rfood-) with food() with food(-	PWKPNPPP
Rfood-) with food() with measure	PTNPNPPP
Rfood-) with food(-  food--	PPQPPPPP
Rfood-) with food2 ^ ^	XLPPMPPP
Rfood-) with food2 and food()	OPTPMPPP
Rfood-) with food3 and food()	NKXPPPPP
Rfood-) with food3 comma food(-	NNUPOPPP
Rfood-) with unknown3 comma chatter	VNNPOPPP
Rfood--  food-)  #exact	PMJPZPPP
Rfood--  food-) with food()	POTPMPPP
Rfood--  food-- and food-)	PTOPNPPP
Rfood-- with food-)  #exact	PMOPVPPP
Rfood-- with food-)  detail	PSSPJPPP
Rfood-- with food-)  food()	PNKPWPPP
Rfood-- with food-) ^ ^	ONOPVPPP
Rfood-- with food-) and a	PVNPMPPP
Rfood-- with food-) and food()	PWOPKPPP
Rfood-- with food-) comma #exact	PNOPTPPP
Rfood-- with food-) comma food(-	PPKPVPPP
Rfood1  detail  food()	ULLPSPPP
Rfood1  detail  food(-	NPNPUPPP
Rfood1  detail(-  food-)	SNLPTPPP
Rfood1  food() ^ ^	QQLOSPPP
Rfood2  #exact  detail	NPPPPNTP
Rfood2  #unit  food()	PPPPPKUP
Rfood2  chatter  chatter	UPOPLPPP
Rfood2  chatter  food()	LPOPVPPP
Rfood2  chatter ^ ^	JPOPXPPP
Rfood2  chatter with food()	VPOPLPPP
Rfood2  detail  #exact	NOWPLPPP
Rfood2  detail  food()	NNPPUPPP
Rfood2  detail ^ ^	QPKRRPPP
Rfood2  detail(-  food-)	NTPPNPPP
Rfood2  food()  #unit	PKOPWPPP
Rfood2  food()  detail	PSTPJPPP
Rfood2  food()  detail(-	PTPPKPPP
Rfood2  food()  unknown1	SLKPUPPP
Rfood2  food() ^ ^	RIROUPPP
Rfood2  food() comma chatter	LVNPPPPP
Rfood2  food(-  food--	PNNPTPPP
Rfood2  food2  chatter	NPNPTPPP
Rfood2  food3  food2	TPPPLPPP
Rfood2  measure  food()	NPPPSQOP
Rfood2  measure  food(-	PTPPRLOP
Rfood2  measure ^ ^	UOOPOPNP
Rfood2  unknown2 ^ ^	KPOPWPPP
Rfood2  unknown3  food()	NOOPUPPP
Rfood2  unknown3 ^ ^	JTOPSPPP
Rfood2 and food() ^ ^	QHQPVPPP
Rfood2 and food(-  food-)	PLPPTPPP
Rfood2 comma #02  food()	SPPPPJSP
Rfood2 comma #unit ^ ^	PPPPPPVK
Rfood2 comma detail comma #exact	OPUPLPPP
Rfood2 comma detail comma detail	PPTPLPPP
Rfood2 comma food() comma detail	PJOPWPPP
Rfood2 comma food1  chatter	LPOPUPPP
Rfood2 comma measure  food2	OPNPTPPP
Rfood2 with food()  chatter	PVKPPPPP
Rfood2 with food() ^ ^	OKSPTPPP
Rfood2 with food() comma detail	PNNPUPPP
Rfood2 with food(-  food--	PRNPPPPP
Rfood3  #01 ^ ^	RPPPSOLP
Rfood3  #w2  food()	OOPPUNOP
Rfood3  chatter  chatter	WPPPJPPP
Rfood3  chatter with food(-	UPPPLPPP
Rfood3  food() stop a	UKPPPPPP
Rfood3  food() with food()	SLLPUPPP
Rfood3  food3  chatter	LNOPWPPP
Rfood3  food3 ^ ^	SMJPVPPP
Rfood3  measure ^ ^	OPNPTPOO
Rfood3  unknown3  food()	NPPPSPPP
Rfood3  unknown3  food(-	NPPPSPPP
Rfood3 and food()  food()	PIPPWPPP
Rfood3 comma #w0  chatter	NPPPPPUN
Rfood3 comma detail ^ ^	OPJOYPPP
Rfood3 with food()  food()	PMTPOPPP
Rmeasure  #02  detail(-	PPPPOLUP
Rmeasure  #03  food(-	PPPPTOMP
Rmeasure  chatter with food()	TSPPJPPP
Rmeasure  detail  food()	NVOPNPPP
Rmeasure  food()  food()	NTTPKPPP
Rmeasure  food() and food()	NNUPPPPP
Rmeasure  food() comma food()	NOVONPPP
Rmeasure  food(-  food--	PLLPYPPP
Rmeasure  food2 comma detail	TMPPOPPP
Rmeasure  measure  detail(-	PNPPOUNP
Rmeasure  measure ^ ^	NOOOMOOX
Rmeasure  measure()  food()	OMPPOUPP
Rmeasure  measure() ^ ^	NOOPNOQV
Rmeasure with food() and food()	PKUPPPPP
Rmeasure()  food(-  food-)	PMVPNPPP
Rmeasure(- with food--  food--	PUOPLPPP
Rmilk()  food() ^ ^	PKPPUPPP
Rmilk-)  food(-  food-)	PMPPTPPP
Rseller  #unit  chatter	PPPPVPKP
Rseller  chatter  chatter	KPPPVPPP
Rseller  chatter(-  food-)	OMOPVPPP
Rseller  detail  food()	PLLPXPPP
Rseller  detail  food(-	OOMPVPPP
Rseller  detail(-  food-)	PJNPXPPP
Rseller  food()  food()	MNPPUPPP
Rseller  food()  measure	PNPPSPPP
Rseller  food() ^ ^	PKUPPPPP
Rseller  food(-  food-)	PGQPZPPP
Rseller  food(-  food--	PLLPXPPP
Rseller  measure  food()	MNOPWPNP
Rseller  measure  food(-	PPPPUMNP
Rseller  measure(-  food-)	NNPPUPPP
Rseller  unknown1  food()	LPPPTPPP
Rseller()  unknown1  #02	MPPPSPPP
Runknown1  #01  food(-	OPPPTNNP
Runknown1  #02  food()	MPPPTOPP
Runknown1  #w2 ^ ^	UPPPPPKP
Runknown1  a  food()	VPPPPJPP
Runknown1  chatter  detail	LPORSPPP
Runknown1  chatter  unknown1	KPPRSPPP
Runknown1  chatter ^ ^	NONWMPPP
Runknown1  chatter(-  food-)	QMPSPPPP
Runknown1  detail  food()	PMNRSPPP
Runknown1  detail(-  food-)	PLH\\OPPP
Runknown1  food()  chatter	UMPMQPPP
Runknown1  food() ^ ^	PLK[OPPP
Runknown1  food() and food()	QMNRRPPP
Runknown1  food() comma chatter	WOLOQPPP
Runknown1  food() with chatter	WNPLOPPP
Runknown1  food() with detail(-	PPPQPPPP
Runknown1  food(-  food-)	RKJ\\NPPP
Runknown1  food2 ^ ^	MOOXNPPP
Runknown1  food3 ^ ^	JPOYOPPP
Runknown1  measure  food()	UPPOPMOP
Runknown1  measure ^ ^	PPOTQPLP
Runknown1  unknown3  food3	MPPTPPPP
Runknown1  unknown3 ^ ^	JPPWPPPP
Runknown1 with food() ^ ^	VLPPOPPP
Runknown2  #03 ^ ^	TPPPPPLP
Runknown2  a  food()	WPPPPIPP
Runknown2  chatter ^ ^	JPPTSPPP
Runknown2  detail  detail(-	VJPPPPPP
Runknown2  detail  food()	IYNPQPPP
Runknown2  detail ^ ^	QPJNXPPP
Runknown2  energy ^ ^	UPPPPPIR
Runknown2  figure  food2	NNPPTPPP
Runknown2  food()  chatter	TKOTPPPP
Runknown2  food()  food()	JWOPPPPP
Runknown2  food() ^ ^	PMGXUPPP
Runknown2  food() and chatter	XIPPPPPP
Runknown2  food() and food()	PPKPVPPP
Runknown2  unknown2 ^ ^	OOOPSPPP
Runknown2 and food() ^ ^	UMOPPPPP
Runknown2 with detail  food()	PMUPOPPP
Runknown2 with food()  food()	OKWPOPPP
Runknown2 with food() ^ ^	QTLPOPPP
Runknown2 with food() and food()	OJXPPPPP
Runknown2 with food(-  food-)	PIXPPPPP
Runknown3  #05  unknown3	LPPPLWOS
Runknown3  #w0 ^ ^	XPPPPPJO
Runknown3  a  food(-	KPPPPUPP
Runknown3  chatter with food()	RPPPOPPP
Runknown3  detail with food()	UOPPLPPP
Runknown3  detail(-  food-)	MNVPPPPP
Runknown3  food()  chatter	VNNOOPPP
Runknown3  food()  detail(-	OOPPRPPP
Runknown3  food()  food(-	LVPPNPPP
Runknown3  food()  unknown1	TOKOSPPP
Runknown3  food() ^ ^	JONRWPPP
Runknown3  food() colon food()	LTPPPPPP
Runknown3  food() comma chatter	LQWPLPPP
Runknown3  food() with food()	KOUORPPP
Runknown3  food2 and food()	PPUPKPPP
Runknown3  food3  unknown3	NOOPTPPP
Runknown3  measure  chatter	XPPPNOLP
Runknown3  measure ^ ^	JPOPVPQP
Runknown3  unknown2  food()	MPPPTPPP
Runknown3  unknown3  detail	JRRPRPPP
Runknown3 and a  food()	LPPPPUPP
Runknown3 with food() and food()	PIWPPPPP
Runknown3 with unknown3 ^ ^	VNLPPPPP
S#01  chatter  #03	OPPPVNNP
S#01  detail  food()	PKPPUPPP
S#01  food()  #02	PPPPOUMP
S#01  food()  #02size	PPPPPTLP
S#01  food()  #w0	NPOPPTOP
S#01  food()  food()	OUPPMPPP
S#01  food()  food(-	PYMPJPPP
S#01  food() comma detail	TNQPMPPP
S#01  food(- with food-)	PSRPLPPP
S#01size  food() comma detail	PPUPLPPP
S#02  chatter  chatter	JPPPWPPP
S#02  detail  food()	PHSPVPPP
S#02  detail()  food()	PMPPSPPP
S#02  food()  #exact	PPPPORPO
S#02  food()  #unit	PPPPPWJP
S#02  food()  chatter	YPOPHPPP
S#02  food()  detail	VOSPHPPP
S#02  food()  detail(-	RPTPJPPP
S#02  food()  energy	PPPPOOVL
S#02  food()  food()	OTSPJPPP
S#02  food()  food(-	PWRPHPPP
S#02  food()  food2	ONNPVPPP
S#02  food()  food3	POLPUPPP
S#02  food()  unknown3	LVOPOPPP
S#02  food() comma detail	UPOPLPPP
S#02  food() comma food()	OOUPMPPP
S#02  food2  food(-	PLOPUPPP
S#02  food2 with unknown2	LPPPTPPP
S#02  food3  food()	MQOPTPPP
S#02  seller  detail	MONPUPPP
S#02  seller  food(-	PNOPSPPP
S#02  unknown2  food()	PLOPUPPP
S#02size  food() comma chatter	LPUPPPPP
S#02size  food() comma detail	OPUPLPPP
S#03  detail  food()	PPMPSPPP
S#03  food()  food()	PPSPLPPP
S#03  food() comma food()	TQLPOPPP
S#03 comma a  unknown3	KVPPPPPP
S#04  chatter  chatter	LPPPTPPP
S#04  food()  food()	ONUPNPPP
S#04  food3  #unit	TPPPPMPP
S#05  food()  #05	MOPPNPWP
S#05  unknown3  #05	PPPPLWOO
S#exact  #0/04  detail	PONPSPPP
S#exact  chatter  #exact	UPPPPMNP
S#exact  chatter  chatter	LPPPTPPP
S#exact  chatter  detail	JSUPOPPP
S#exact  detail  #exact	VPPPPLNP
S#exact  detail  chatter	TROPLPPP
S#exact  detail  detail	ITOOUPPP
S#exact  detail  detail(-	OONPUPPP
S#exact  detail  food()	N^LPIPPP
S#exact  detail  food3	PNOPTPPP
S#exact  detail comma detail	VMOPOPPP
S#exact  detail comma food()	QWIPPPPP
S#exact  detail(-  food-)	OZPPIPPP
S#exact  food()  #01	PPPPOPRP
S#exact  food()  #01size	PPPPPTMP
S#exact  food()  #exact	QPPPOTNO
S#exact  food()  #w0	PPOPOOTP
S#exact  food()  chatter	]NNPHPPP
S#exact  food()  detail	WMROLPPP
S#exact  food()  detail(-	PRTPLPPP
S#exact  food()  food()	OWWPDPPP
S#exact  food()  food(-	PXOPIPPP
S#exact  food()  food1	UOPPMPPP
S#exact  food()  food2	TNPPNPPP
S#exact  food()  unknown1	ZPPPFPPP
S#exact  food()  unknown2	XOMPMPPP
S#exact  food()  unknown3	TNPPOPPP
S#exact  food() and detail(-	PQLPTPPP
S#exact  food() and food()	PSSPKPPP
S#exact  food() comma detail	OQ_PBPPP
S#exact  food() comma food()	PRSPLPPP
S#exact  food() comma food2	PPVPJPPP
S#exact  food() comma measure	NOSPLTOP
S#exact  food() with chatter	MPUPOPPP
S#exact  food() with detail	MJVPSPPP
S#exact  food() with detail(-	PMVPNPPP
S#exact  food() with food()	OMTPPPPP
S#exact  food() with food(-	PHVPRPPP
S#exact  food(- and food-)	PIOPYPPP
S#exact  food1  detail	SLNPSPPP
S#exact  food2  chatter	LOOPWPPP
S#exact  food3  food()	OPVSIPPP
S#exact  measure  chatter	KUPPPPPP
S#exact  measure  detail	SOMPQPPP
S#exact  measure  food()	PQNPRPPP
S#exact  measure  measure	SVPPPJNP
S#exact  seller  unknown1	MPPPSPPP
S#exact  unknown1  chatter	KPOWPPPP
S#exact  unknown1  food()	MMNYOPPP
S#exact  unknown2  food()	JSNUPPPP
S#exact comma #01  food()	PVJPPPPP
S#exact comma #02  food()	PTMPPPPP
S#exact comma #unit  food()	PTMPPPPP
S#exact comma food()  food()	PNPPSPPP
S#exact comma food(-  food-)	POOPSPPP
S#exact line food()  food()	PKPPUPPP
S#unit  chatter  food()	PMOPUPPP
S#unit  detail  detail	POJPXPPP
S#unit  detail  detail(-	OLOPVPPP
S#unit  food()  #02	OPPPSUJP
S#unit  food()  #exact	PPPPRMRO
S#unit  food()  chatter	VOOPMPPP
S#unit  food()  detail	NOXPLPPP
S#unit  food()  food()	PUPPKPPP
S#unit  food()  food(-	PWPPIPPP
S#unit  food()  food1	VPOPKPPP
S#unit  food()  food3	KSPPRPPP
S#unit  food()  measure	UPPPROKP
S#unit  food()  unknown3	VOOPNPPP
S#unit  food() and food()	PVNPMPPP
S#unit  food() colon food()	PMTPOPPP
S#unit  food() comma chatter	KPUPPPPP
S#unit  food() comma detail	NP[PGPPP
S#unit  food() comma detail(-	PTMPOPPP
S#unit  food() comma energy	PPPPOOVN
S#unit  food() line food()	PLTPPPPP
S#unit  food() with detail(-	PXJPOPPP
S#unit  food() with food()	PSPPNPPP
S#unit  food(- with food-)	OPVPKPPP
S#unit  food3  food()	MQLPVPPP
S#unit  seller  food3	NNOPTPPP
S#unit  unknown1  food()	NOPVOPPP
S#unit  unknown3  food()	LPNOWPPP
S#unit comma #exact  food()	PULPPPPP
S#w0  chatter  food()	KPSORPPP
S#w0  detail  a	ZPPPPGOP
S#w0  food()  #w0	[PMPOIQP
S#w0  food()  food()	OSSPKPPP
S#w0  food() comma measure	MONPPVPP
S#w0  food() with food3	UNNPPPPP
S#w1  food() comma a	VPPPPJPP
S#w2  chatter  food()	VNLOQPPP
S#w2  detail comma food()	RNPPPPPP
S#w2  food()  measure	MPPPPOUP
S#w2  food() with unknown3	MTPPPPPP
S#w2  unknown2  food()	MSNPRPPP
S#w3  chatter  #w3	VPPPPLOP
S#w3  food()  food()	PLPPUPPP
S^  #0/00  unknown3	VJPPPPPP
S^  #01  detail	LTPPPPPP
S^  #01  food()	ROOPPPPP
S^  #02  chatter	HXPPQPPP
S^  #02  detail	IWPPPPPP
S^  #02  unknown2	JVPPPPPP
S^  #03  unknown3	KRPPSPPP
S^  #exact  #02	MOPPPUPP
S^  #exact  #w2	PTPPPLPP
S^  #exact  chatter	HYPPPPPP
S^  #exact  detail	BaNPPPPP
S^  #exact  detail()	JVPPPPPP
S^  #exact  detail(-	PROPPPPP
S^  #exact  food()	J]JPPPPP
S^  #exact  food2	H[OPOPPP
S^  #exact  unknown2	KUPPPPPP
S^  #exact  unknown3	IYPPPOPP
S^  #unit  chatter()	NTOPPPPP
S^  #unit  detail	FZOPQPPP
S^  #unit  food()	KSLPVPPP
S^  #unit  food2	JWPPPPPP
S^  #unit  unknown2	LUPPPPPP
S^  #unit  unknown3	HXPPPPPP
S^  #w1  detail	JVPPPPPP
S^  #w2  unknown2	KRPPSPPP
S^  #w2  unknown3	LSPPQPPP
S^  a  food3	ULOPPPPP
S^  a  unknown3	ULPPPPPP
S^  aunit  #05	NSPPPPPP
S^  aunit  food2	KVPPOPPP
S^  aunit  unknown2	HXPPPPPP
S^  aunit with food()	PIXPPPPP
S^  chatter  #02	SPPPPNPP
S^  chatter  #04	LPPPURNP
S^  chatter  #exact	YPPPPGPP
S^  chatter  #w0	NOPPPWON
S^  chatter  #w1	TPPPPMOP
S^  chatter  a	OPPPPRPP
S^  chatter  aunit	JQPPPWOP
S^  chatter  chatter	NNPPUPPP
S^  chatter  chatter(-	XHPPPPPP
S^  chatter  detail()	ULPPPOPP
S^  chatter  detail(-	QKOPUPPP
S^  chatter  energy	IOPPPPNZ
S^  chatter  food()	OPNPUOPP
S^  chatter  food3	OKQPVPPP
S^  chatter  measure	QOPPVPLP
S^  chatter  measure()	TOPPPMPP
S^  chatter colon food()	LYMPPPPP
S^  chatter with food()	WNNPOPPP
S^  chatter()  food()	MNNPWPPP
S^  chatter(-  food-)	MROPSPPP
S^  detail  a	VPPPPJPP
S^  detail  aunit	UPPPPKPP
S^  detail  detail	QJQPTPPP
S^  detail  detail(-	PLPPUPPP
S^  detail  food()	NNPPTPPP
S^  detail  food(-	LOOPWPPP
S^  detail  measure	PPPPVNMP
S^  figure  figure	KUPPPPPP
S^  food()  #0/00	SPPPMKUP
S^  food()  #0/001	UOPPMPOP
S^  food()  #01	QPPPOFZP
S^  food()  #01size	PPPPOKWP
S^  food()  #02	QPPPQFYP
S^  food()  #03	RPPPMMUP
S^  food()  #04	OPPPMOUP
S^  food()  #exact	SPPPOJVN
S^  food()  #unit	SPPPNJVO
S^  food()  #w0	OOYPOHOQ
S^  food()  #w1	JPPPNSTP
S^  food()  #w2	MNRPLQVP
S^  food()  aunit	OPPPNNVP
S^  food()  chatter	VOSPIPPP
S^  food()  detail	QNVQKPPP
S^  food()  detail(-	PMTPPPPP
S^  food()  energy	OOPPMN^J
S^  food()  food()	SQRPKPPP
S^  food()  food(-	PHRPWPPP
S^  food()  food1	OOUPMPPP
S^  food()  food2	SSLPNPPP
S^  food()  food3	OLOPWPPP
S^  food()  measure	OPPPKMZO
S^  food()  measure()	ROOPTONP
S^  food()  unknown3	PNUSLPPP
S^  food() and aunit	MPPPOWNP
S^  food() and food(-	QOOPQPPP
S^  food() and food2	NMMPXPPP
S^  food() and unknown2	WOPPJPPP
S^  food() and unknown3	MUOPOPPP
S^  food() colon #02	NPOPOOUP
S^  food() colon detail	WOOPLPPP
S^  food() colon food()	OLZPLPPP
S^  food() colon food3	OOUPMPPP
S^  food() comma chatter	SPQPLPPP
S^  food() comma detail	MO\`PDPPP
S^  food() comma detail(-	QRRPKPPP
S^  food() comma food()	QVQPIPPP
S^  food() comma food(-	QQSPLPPP
S^  food() comma food1	UOOPOPPP
S^  food() comma food2	LPZPKPPP
S^  food() comma food3	UQLPOPPP
S^  food() stop food()	OSPPNPPP
S^  food() stop unknown2	UOOPNPPP
S^  food() with chatter	VOQPJPPP
S^  food() with unknown3	GXSPOPPP
S^  food(-  food--	PNVONOOO
S^  food(- with food-)	NRMPUOPP
S^  food1  food()	TKOPRPPP
S^  food2  food3	OKMPYPPP
S^  food2  unknown1	KPPPUPPP
S^  food3  #02	OPPPVKOP
S^  food3  #unit	OPPPONUP
S^  food3  #w2	PPPPSNOP
S^  food3  detail(-	PJSPSPPP
S^  food3  food()	UKMPSPPP
S^  food3  food(-	PJKP[PPP
S^  food3  food3	OMUPOPPP
S^  food3  unknown1	KPPPUPPP
S^  food3  unknown3	NMOPVPPP
S^  food3 comma detail	PPUPKPPP
S^  food3 stop food()	ULPPPPPP
S^  measure  #03	PPPPTOMP
S^  measure  chatter	LOPPVPPP
S^  measure  food()	TKOPSPPP
S^  measure  measure	RLPPPWLP
S^  measure()  food()	NQUPLPPP
S^  seller  #03	LPPPOQUP
S^  seller  chatter	KNPPWPPP
S^  seller  chatter(-	OLOPWPPP
S^  seller  detail	PMLPWPPP
S^  seller  detail(-	PINPYPPP
S^  seller  figure	LOPPUPPP
S^  seller  food()	MKPPYPPP
S^  seller  food(-	PGQPYPPP
S^  seller  food1	LOPPUPPP
S^  seller  food2	NOMPVPPP
S^  seller  food3	OLQPUPPP
S^  seller  measure	JNOP\\QKP
S^  seller  measure(-	PLPPUPPP
S^  seller  unknown1	JPPPVPPP
S^  seller  unknown2	KPPPVPPP
S^  seller  unknown3	KOOPXPPP
S^  seller()  unknown1	MPPPSPPP
S^  unknown1  a	WPPPPIPP
S^  unknown1  aunit	SPPPPMPP
S^  unknown1  food()	VNPLPPPP
S^  unknown2  #02	XPPPPIPP
S^  unknown2  detail	VJPPPPPP
S^  unknown2  energy	TPPPPOPL
S^  unknown2  food()	ZFOPRPPP
S^  unknown2  food(-	WIPPPPPP
S^  unknown3  chatter	KPPPVPPP
S^  unknown3  detail	TILPWPPP
S^  unknown3  detail(-	NLOPWPPP
S^  unknown3  food()	PKVPOPPP
S^  unknown3  food(-	RKPPTPPP
S^  unknown3  unknown2	KPPPVPPP
S^  unknown3  unknown3	LOPPVPPP
S^  unknown3 comma detail(-	PXLPLPPP
S^  unknown3 comma food()	OUPPLPPP
S^  unknown3 comma food(-	PYKPMPPP
S^ ^ ^  #exact	PNPPPSOP
S^ ^ ^  detail()	MVPPONPP
S^ ^ ^  detail(-	RSOPONPP
S^ ^ ^  food()	SUMOONPO
S^ ^ ^  food2	PTOPOOPP
S^ ^ ^  food3	OUOPONPP
S^ ^ ^  seller	PTPPONPP
S^ ^ ^ with a	UPPPPLPP
S^ with food()  chatter	IPQPVPPP
Sa  chatter  measure	IOOPOTWP
Sa  chatter  measure()	KOPPOVRP
Sa  detail  #w1	UPPPPLOP
Sa  detail  #w2	OVPPPKPP
Sa  detail  food()	PTNPOPPP
Sa  detail  food(-	MQSPPPPP
Sa  detail  measure	NPPPOTPP
Sa  food()  detail	ROOPPPPP
Sa  food()  energy	PPPPPPUK
Sa  food()  food()	MMNPXPPP
Sa  food()  food(-	POVPKPPP
Sa  food() and measure	TNPPPNPP
Sa  food() comma #w1	VPPPOKPP
Sa  food() comma chatter	WPNPKPPP
Sa  food() comma measure	RPNPMOTO
Sa  food() with detail(-	PMTPOPPP
Sa  food() with food()	SRSPJOPP
Sa  food() with food2	VQLPMPPP
Sa  food2  measure	MPPPSROP
Sa  food3  detail	NPOPTPPP
Sa  food3  food()	OOMPUPPP
Sa  unknown1  measure	RTPPPKPP
Sa  unknown2  measure	KPPPPTQP
Sasize  food() comma detail	WPLPNPPP
Saunit  chatter  detail	SNOPOPPP
Saunit  detail  food(-	OSPPOPPP
Saunit  food()  chatter	UPPPLPPP
Saunit  food()  food()	OJLP[PPP
Saunit  food()  unknown1	VPPPKPPP
Saunit  food()  unknown2	YPOPIPPP
Saunit  food() and food()	PTOPMPPP
Saunit  food() and food(-	PUOPLPPP
Saunit  food() comma food()	OOTPNPPP
Saunit  food() with food()	TTNPKPPP
Saunit  food(-  food-)	OMMPYPOP
Saunit  food(- with food-)	SPUPHPPP
Saunit  unknown2  food()	NTOOPPPP
Saunit  unknown2 comma detail	TLPPPPPP
Saunit with food() and food()	PLTPPPPP
Schatter  #01  food()	PLUPOPPP
Schatter  #02  detail	SIUPPPPP
Schatter  #02  food()	KNWPPPPP
Schatter  #02  food(-	OKVPPPPP
Schatter  #02  food3	PJVPOPPP
Schatter  #02 colon #01	PPPPTMPP
Schatter  #exact  chatter	ULPPPPPP
Schatter  #exact  detail()	WIPPPPPP
Schatter  #exact  food()	RMSPOPPP
Schatter  #exact  unknown3	WJPPPPPP
Schatter  #unit  a	UPPPPKPP
Schatter  #unit  detail	TNOPPPPP
Schatter  #unit  food2	TMPPPPPP
Schatter  #unit  unknown2	VKPPPPPP
Schatter  #unit  unknown3	UKPPPPPP
Schatter  #w0  food()	XLOPNPPP
Schatter  #w1size  detail()	RNPPPPPP
Schatter  #w2  chatter	SMPPPPPP
Schatter  #w2  unknown2	TMPPPPPP
Schatter  a  chatter(-	VJPPPPPP
Schatter  a  detail(-	UMOPPPPP
Schatter  a  food()	\\INOOPPP
Schatter  a  food(-	RJTPPPPP
Schatter  a  food2	WJPPPPPP
Schatter  a  seller	LUPPPOPP
Schatter  a  unknown2	TIOPUPPP
Schatter  aunit  chatter	ULPPPPPP
Schatter  aunit  detail	TMOPPPPP
Schatter  aunit  food()	XKOOOPPP
Schatter  aunit  food(-	NSPPPPPP
Schatter  aunit  food1	WJPPPPPP
Schatter  aunit  food2	WIPPPPPP
Schatter  aunit  unknown3	ZFPPPPPP
Schatter  aunit and #w2	SOPPPKSP
Schatter  chatter  #01	NOPPPPTP
Schatter  chatter  #04	QPPPPPOP
Schatter  chatter  #exact	KOPPPXOO
Schatter  chatter  #w1	JPPPQQVP
Schatter  chatter  #w2	ONOOQPTO
Schatter  chatter  #w3	TNOOPSNO
Schatter  chatter  asize	LOPPPTRP
Schatter  chatter  aunit	UOPPPJRR
Schatter  chatter  chatter	RQPOOOOP
Schatter  chatter  detail	UOQOLOPP
Schatter  chatter  detail()	SOOPPPPP
Schatter  chatter  detail(-	MSROPOPP
Schatter  chatter  figure	KPPPWPPP
Schatter  chatter  food()	TQONOOOO
Schatter  chatter  food(-	ORQPOOPP
Schatter  chatter  measure	YROOPNIO
Schatter  chatter  measure()	VOPPQJPP
Schatter  chatter  unknown2	UONPOPPP
Schatter  chatter comma #01	LPPPPOVP
Schatter  chatter comma detail	QPMSOPPP
Schatter  chatter with detail(-	RRMPPPPP
Schatter  chatter with food()	RTLOPOPP
Schatter  chatter with food(-	OVLPPPPP
Schatter  chatter with unknown3	VOMPPPPP
Schatter  detail  #w1	MPPPPQRP
Schatter  detail  chatter	VPOPKPPP
Schatter  detail  food()	RPOOPPPP
Schatter  energy  #exact	SPPPPMPP
Schatter  food()  a	VPPPPJPP
Schatter  food()  chatter	ROOPPPPP
Schatter  food()  detail	WOLONPPP
Schatter  food()  food()	QPTOLPPP
Schatter  food()  food1	TPRPKPPP
Schatter  food()  measure	SPROSOJO
Schatter  food()  unknown3	ORUPJPPP
Schatter  food() and detail(-	PWPPIPPP
Schatter  food() and food()	WSPQEPPP
Schatter  food() comma chatter	WOMPMPPP
Schatter  food() comma detail	PQHPXPPP
Schatter  food() comma food()	QMVPMPPP
Schatter  food() with detail(-	PSPPNOPP
Schatter  food() with food()	OTRPMPPP
Schatter  food() with food3	QTLPOPPP
Schatter  food(-  food-)	VLNOROOO
Schatter  food(- and food-)	TTOPJPPP
Schatter  food1  a	MPPPPSPP
Schatter  food1  food()	XKLOSPPP
Schatter  food2  food()	UMOOQPPP
Schatter  food2 comma #02	TPPPPJSP
Schatter  food2 with food()	PTJPQPPP
Schatter  measure  a	KPPPPUPP
Schatter  measure  chatter	VPPPKPPP
Schatter  measure  food()	PPVOMPPP
Schatter  seller  #w0	NPPPPMVQ
Schatter  unknown1  food()	ZNPJOPPP
Schatter  unknown1  food(-	WMPMPPPP
Schatter  unknown1  food2	XPOKNPPP
Schatter  unknown1 with a	NPPPPRPP
Schatter  unknown2  food()	YKJPSPPP
Schatter  unknown2 and a	KPPPPUPP
Schatter  unknown2 and food()	UMOOPPPP
Schatter  unknown2 stop food()	LVOPPPPP
Schatter  unknown2 with food()	TQKPPPPP
Schatter  unknown3  a	UPPPPKPP
Schatter  unknown3  food()	TRMNOPPP
Schatter  unknown3  food(-	TRKPOPPP
Schatter  unknown3  unknown3	VOOOMPPP
Schatter  unknown3 comma aunit	NPPPPMUP
Schatter and chatter  a	LPPPPTPP
Schatter and chatter  measure	JSPPPTPP
Schatter and detail  a	JPPPPUQP
Schatter comma #exact  food()	TIRPPPPP
Schatter comma a  detail()	NTPPPPPP
Schatter comma chatter  #w1	VPPPPPJP
Schatter comma chatter  a	IPPPPXPP
Schatter comma chatter  aunit	OPPPPRRN
Schatter comma chatter  food()	MRRPPPPP
Schatter comma food()  chatter	VPPPKPPP
Schatter stop food3 stop food()	PMTPPPPP
Schatter with #w1  food2	SNPPOPPP
Schatter with chatter  food()	NTNOPPPP
Schatter with detail  #05	KOPPPPPU
Schatter with detail  food()	QOIPWPPP
Schatter with food()  detail	NNUPOPPP
Schatter with food()  food2	MONPVPPP
Schatter with food() and detail	VOMPOPPP
Schatter with food() and food()	RLXPKPPP
Schatter(-  food-)  #02	NPPPOOTP
Schatter(-  food-)  food()	NLWPPPPP
Schatter(-  food-)  food(-	PPSPNPPP
Schatter(-  food-)  unknown1	VPOPLPPP
Schatter(-  food-) colon food()	MUOPPPPP
Schatter(-  food-) with detail(-	PMTPPPPP
Schatter(-  food-) with food()	NOWPMPPP
Schatter(- and food-)  food()	PPSPNPPP
Schatter--  food-)  #unit	PPOPPMUP
Schatter--  food-)  chatter	UPPPKPPP
Schatter--  food-)  detail(-	POUPLPPP
Schatter--  food-)  food()	MSVPJPPP
Schatter--  food-) comma food()	PVLPNPPP
Schatter--  food-) with detail(-	PJXPOPPP
Sdetail  #exact  food()	RWGPPPPP
Sdetail  a  chatter(-	PUMPOPPP
Sdetail  a  food()	L_IONPPP
Sdetail  a with food()	PTMPOPPP
Sdetail  chatter  #02	MPPPPTPP
Sdetail  chatter  a	ZPPPPGPP
Sdetail  chatter  detail	IOWPQPPP
Sdetail  chatter  food()	MNYNNPPP
Sdetail  chatter  food2	JSTPPPPP
Sdetail  chatter  unknown2	KPVPPPPP
Sdetail  chatter  unknown3	JOTPTPPP
Sdetail  detail  food(-	UJQPPPPP
Sdetail  detail  unknown3	OOMPUPPP
Sdetail  food()  food()	PUPPLPPP
Sdetail  food()  food(-	PWNPLPPP
Sdetail  food()  measure	RPPPMROQ
Sdetail  food()  unknown3	TROPKPPP
Sdetail  food() and food(-	PSPPNPPP
Sdetail  food() comma detail	OPIOZPPP
Sdetail  food() comma detail(-	PUKPPPPP
Sdetail  food() comma food()	OJRPWPPP
Sdetail  food() comma food2	NOIP[PPP
Sdetail  food() comma food3	MQIPZPPP
Sdetail  food() comma measure	POMPWORM
Sdetail  food() comma unknown1	WPPPJPPP
Sdetail  food() with unknown3	VMNPPPPP
Sdetail  food2  detail	SPPRKPPP
Sdetail  food2 comma food1	JPSPTPPP
Sdetail  food2 with food()	PLQPSPPP
Sdetail  measure  food()	PNUPMPPP
Sdetail colon detail stop food()	PKPPUPPP
Sdetail comma #unit  food()	PRNPPPPP
Sdetail comma #unit  food(-	PVKPOPPP
Sdetail comma chatter  detail	MONOXPPP
Sdetail comma detail with food()	PNNPTPPP
Sdetail comma unknown1  chatter	LPOTQPPP
Sdetail with #01  food()	PMSPPPPP
Sdetail with #exact  measure	PMVPPNPP
Sdetail with #unit  detail	OULPPPPP
Sdetail with detail  food()	SQLPQPPP
Sdetail with food() and detail(-	PLTPPPPP
Sdetail with food() and food()	OGUPUPPP
Sdetail with food() and food(-	PORPOPPP
Sdetail with unknown2  food()	TNMORPPP
Sdetail()  food() comma detail	RPJPTPPP
Sdetail()  food() comma food(-	PNOPSPPP
Sdetail()  food() with food()	PJSPSPPP
Sdetail()  food2  food()	PMLPVPPP
Sdetail(-  food-)  #03	UPPPMPMP
Sdetail(-  food-)  #w1	MPPPOOVP
Sdetail(-  food-)  chatter	YTNPFPPP
Sdetail(-  food-)  detail	SRTOHPPP
Sdetail(-  food-)  detail()	OLOPUPPP
Sdetail(-  food-)  detail(-	PUPPLPPP
Sdetail(-  food-)  figure	WOPPKPPP
Sdetail(-  food-)  food()	PYMPJPPP
Sdetail(-  food-)  food3	TOVPHPPP
Sdetail(-  food-)  unknown1	RPVPIPPP
Sdetail(-  food-)  unknown3	RRQPLPPP
Sdetail(-  food-) and chatter(-	PKQPUPPP
Sdetail(-  food-) and detail	PSMPOPPP
Sdetail(-  food-) and food()	RLVPNPPP
Sdetail(-  food-) and food(-	PNOPTPPP
Sdetail(-  food-) comma #unit	PPPPPSKS
Sdetail(-  food-) comma detail()	POLPVPPP
Sdetail(-  food-) comma detail(-	P[HPNPPP
Sdetail(-  food-) comma measure	SPNPPORO
Sdetail(-  food-) comma unknown2	NPUPOPPP
Sdetail(-  food-) comma unknown3	OSQPOPPP
Sdetail(-  food-) with unknown3	RKTPPPPP
Sdetail(-  food--  food-)	ORMPTPOP
Sdetail(-  food-- with food--	ONMOXOPO
Sdetail--  food-)  #exact	OPPPOOTP
Sdetail--  food-)  chatter	YOOPJPPP
Sdetail--  food-)  chatter(-	PUMPNPPP
Sdetail--  food-)  detail	OOTPNPPP
Sdetail--  food-)  detail(-	PKOPVPPP
Sdetail--  food-)  food()	POUPMPPP
Sdetail--  food-)  food(-	QURPIPPP
Sdetail--  food-)  measure	NPQPNMVP
Sdetail--  food-) comma food(-	PXJPOPPP
Sdetail--  food-) with food()	PNTPOPPP
Senergy  #exact  food()	WIPPPPPP
Senergy comma #exact  food2	SMPPPPPP
Senergy line food()  energy	OPPPPOUL
Sfigure  chatter  food()	HZOORPPP
Sfigure  chatter  food(-	QLNPUPPP
Sfigure  figure  chatter	LTOPQPPP
Sfigure  figure  unknown1	MPPPSPPP
Sfood()  #01  food2	UMNPOPPP
Sfood()  #02  food()	UQLPOPPP
Sfood()  #02  unknown2	WLOPPPPP
Sfood()  #exact  detail	LPSORPPP
Sfood()  #exact  food()	NJYPOPPP
Sfood()  #exact  food(-	PNTPOPPP
Sfood()  #exact  food2	NLWPOPPP
Sfood()  #exact  unknown2	KOWPPPPP
Sfood()  #exact  unknown3	TISPPPPP
Sfood()  #exact and food()	PROPPPPP
Sfood()  #exact comma detail	NWLPPPPP
Sfood()  #exact comma food()	PIXPPPPP
Sfood()  #exact with chatter	JPXPPPPP
Sfood()  #unit  food()	OPTPNPPP
Sfood()  #unit  food2	KUQPPPPP
Sfood()  #unit with food()	SUIPPPPP
Sfood()  #unit with unknown3	OTNPPPPP
Sfood()  #w0 line food()	PPPPPPPP
Sfood()  #w1  food3	KPUPPPPP
Sfood()  #w1  unknown3	ULPPPPPP
Sfood()  #w2  unknown3	QLNPUPPP
Sfood()  chatter  #0/00	QPPPPPLT
Sfood()  chatter  #unit	RPPPPMMT
Sfood()  chatter  aunit	VPOPPLMR
Sfood()  chatter  detail(-	QKUPOPPP
Sfood()  chatter  energy	OPPPPPSN
Sfood()  chatter  food()	SJUMSOOP
Sfood()  chatter  measure	OOROPPRP
Sfood()  chatter  unknown3	UNROMPPP
Sfood()  chatter comma food()	TQMPOPPP
Sfood()  chatter comma food3	LVOPOPPP
Sfood()  chatter with food()	MLZOOPPP
Sfood()  chatter with food2	PPTPMPPP
Sfood()  chatter with food3	LMZPOPPP
Sfood()  chatter with unknown3	LPUPPPPP
Sfood()  detail  #w0	NPVPPMOP
Sfood()  detail  detail	ORTPKPPP
Sfood()  detail  food()	SMGOZPPP
Sfood()  detail  food(-	PKPPVPPP
Sfood()  detail  measure	QPQPMOTN
Sfood()  detail  unknown3	WONPLPPP
Sfood()  detail with detail(-	PKVPOPPP
Sfood()  detail with food()	MPVPNPPP
Sfood()  detail with food(-	OKWPOPPP
Sfood()  detail with unknown2	KPUPPPPP
Sfood()  detail with unknown3	IPWPPPPP
Sfood()  detail()  food2	OPMPTPPP
Sfood()  detail() and detail	NPKPWPPP
Sfood()  detail(-  food-)	QRLPRPPP
Sfood()  energy comma food()	NVMPOPPP
Sfood()  food()  #01	PPPPOVKP
Sfood()  food()  #exact	OPPPOMSS
Sfood()  food()  #unit	OPOPOWJQ
Sfood()  food()  #w0	NOMPOVSO
Sfood()  food()  chatter	TQNPMPPP
Sfood()  food()  chatter(-	RWOPIPPP
Sfood()  food()  detail	MQTOOPPP
Sfood()  food()  detail()	OSVPIPPP
Sfood()  food()  energy	PPSPPPHU
Sfood()  food()  food()	NXYODPOO
Sfood()  food()  food(-	PTQPLPPP
Sfood()  food()  food2	SRUPGPPP
Sfood()  food()  food3	NRUPLPPP
Sfood()  food()  measure	NQNPQSKT
Sfood()  food()  seller	VOOPLPPP
Sfood()  food()  unknown1	WPOPLPPP
Sfood()  food()  unknown3	NRVOLOOO
Sfood()  food() and a	HPPPPYPP
Sfood()  food() and chatter	KPSPRPPP
Sfood()  food() and detail	LPVPOPPP
Sfood()  food() and food()	PNNPTPPP
Sfood()  food() colon food()	PVJPPPPP
Sfood()  food() comma #w0	PPPPPOVL
Sfood()  food() comma chatter	TPLPQPPP
Sfood()  food() comma food()	OPJPXPPP
Sfood()  food() comma measure	NPWPPPMO
Sfood()  food() stop #w0	OPPPPPLU
Sfood()  food() with a	GPPPO[PP
Sfood()  food() with detail	RLVPMPPP
Sfood()  food() with detail(-	PMSPPPPP
Sfood()  food() with food()	OKPPXPPP
Sfood()  food() with unknown3	[JMPPPPP
Sfood()  food(-  food-)	QUTPGPPP
Sfood()  food1  detail	PPUPLPPP
Sfood()  food1  food()	QOKPUPPP
Sfood()  food2  #unit	PPPPPNSP
Sfood()  food2  detail(-	PVOPKPPP
Sfood()  food2  food()	PRUPJPPP
Sfood()  food2 comma detail	OPYPIPPP
Sfood()  food2 with a	KPPPPUPP
Sfood()  food3  chatter	UPPPKPPP
Sfood()  food3  food()	NP[PHPPP
Sfood()  food3  food(-	PUQPJPPP
Sfood()  measure  #02	NPPPTMRO
Sfood()  measure  #w1	WPPPPNLP
Sfood()  measure  detail	PPRSKPPP
Sfood()  measure  food()	PTNPOPPP
Sfood()  measure  food2	OPUPLPPP
Sfood()  measure  measure()	OOOPOORS
Sfood()  measure  unknown3	MPNPVPPP
Sfood()  measure()  food()	QSSPIPPP
Sfood()  unknown1  #01	QPPOVMLP
Sfood()  unknown1  detail	KPOVPPPP
Sfood()  unknown1  detail(-	POLVOPPP
Sfood()  unknown1  food()	MMJ\\PPPP
Sfood()  unknown1  food(-	OOLWPPPP
Sfood()  unknown1  food2	JPPVPPPP
Sfood()  unknown1  unknown3	LPOUPPPP
Sfood()  unknown1 with a	TPPPPLPP
Sfood()  unknown2  chatter	TPOPMPPP
Sfood()  unknown2  food()	NLMVRPPP
Sfood()  unknown2 with detail(-	PLUPPPPP
Sfood()  unknown2 with food()	NMXPNPPP
Sfood()  unknown2 with food(-	PJVPPPPP
Sfood()  unknown3  food()	MQSRMPPP
Sfood()  unknown3  measure	NPOPWQKP
Sfood() and #02  detail(-	PSMPPPPP
Sfood() and #02  food()	OKVPPPPP
Sfood() and #exact  food()	PHYPPPPP
Sfood() and #exact  food(-	PHZPPPPP
Sfood() and #exact  measure	OMPPPTPP
Sfood() and #unit  food()	ONTPOPPP
Sfood() and #w0  food()	PNTPOPPP
Sfood() and #w1  food()	OXJPOPPP
Sfood() and #w2  food2	VKPPOPPP
Sfood() and a  food()	JTTPOPPP
Sfood() and a  food(-	PUMPOPPP
Sfood() and a  unknown2	JTSPPPPP
Sfood() and aunit  food()	OOSPOPPP
Sfood() and chatter  detail(-	PTMPPPPP
Sfood() and chatter  food()	H[MORPPP
Sfood() and chatter  food(-	NWLPPPPP
Sfood() and chatter with food()	OLWPOPPP
Sfood() and detail  a	MOPPPRRP
Sfood() and detail  unknown3	MOOPUPPP
Sfood() and detail() stop food()	PMPPSPPP
Sfood() and detail() stop food(-	PMPPTPPP
Sfood() and detail() stop unknown1	LPPPTPPP
Sfood() and food()  #w0	OPOPOOVN
Sfood() and food()  chatter	MPOPVPPP
Sfood() and food()  detail	TNJPUPPP
Sfood() and food()  detail(-	PJOPWPPP
Sfood() and food()  energy	PPPPPPF[
Sfood() and food()  food()	SCDPgPPP
Sfood() and food()  food(-	PGNP[PPP
Sfood() and food()  food2	OOMPVPPP
Sfood() and food()  food3	NOJPYPPP
Sfood() and food()  unknown2	TPNPNPPP
Sfood() and food()  unknown3	ONMRSPPP
Sfood() and food() comma #exact	PPPPPQKU
Sfood() and food() comma #unit	PPPPPQIV
Sfood() and food() comma chatter	SPKPSPPP
Sfood() and food() comma detail	NPHP[PPP
Sfood() and food() comma detail(-	PYGPPPPP
Sfood() and food() comma food()	R^=PSPPP
Sfood() and food() comma food(-	PWFPSPPP
Sfood() and food() comma measure	SPPPOMNR
Sfood() and food() line food()	PULPPPPP
Sfood() and food() with food()	RJNPWPPP
Sfood() and food() with food(-	PKNPXPPP
Sfood() and food(-  food-)	ONJPZPPP
Sfood() and food(- and food-)	POJPXPPP
Sfood() and food2  food()	OOMOVPPP
Sfood() and food3  food()	PPJPVPPP
Sfood() and measure  food()	LVNPPPPP
Sfood() colon #unit  food()	PLUPPPPP
Sfood() colon chatter  #exact	MPPPPLWP
Sfood() colon chatter  #w0	PPPPPPMS
Sfood() colon food()  food2	OOVPMPPP
Sfood() colon food() stop detail	NNUPPPPP
Sfood() colon food3  food()	PPLPTPPP
Sfood() comma #0/00  food()	PLTPPPPP
Sfood() comma #unit  food(-	PLWPPPPP
Sfood() comma #w0  food()	MOVPOPPP
Sfood() comma a  food()	MJZPPPPP
Sfood() comma chatter  #w0	PPOPPNLV
Sfood() comma chatter  #w3	KPPPPPVP
Sfood() comma chatter  #w4	MPPPPPTP
Sfood() comma chatter  chatter	MPOPUPPP
Sfood() comma chatter  detail	NPMPWPPP
Sfood() comma chatter  food(-	KTSPOPPP
Sfood() comma chatter with food()	NMJP\\PPP
Sfood() comma detail  food()	QOMOUPPP
Sfood() comma detail and detail	POKPWPPP
Sfood() comma detail comma detail	NOVPMPPP
Sfood() comma detail with food()	PKKPZPPP
Sfood() comma food()  aunit	PPPPPLUP
Sfood() comma food()  chatter	OPOPSPPP
Sfood() comma food()  food()	PQCP\\PPP
Sfood() comma food()  food2	OPMPUPPP
Sfood() comma food() and chatter	JSSPOPPP
Sfood() comma food() and food()	OJSPUPPP
Sfood() comma food() colon food()	PPNPSPPP
Sfood() comma food() comma chatter	KOSPTPPP
Sfood() comma food() comma detail(-	PJWPPPPP
Sfood() comma food() comma food()	PCUOYPPP
Sfood() comma food() comma food(-	PKUPQPPP
Sfood() comma food() stop food()	PUMPOPPP
Sfood() comma food() with detail	MOPPTPPP
Sfood() comma food() with food()	OPLPUPPP
Sfood() comma food(-  food-)	LOPPWPPP
Sfood() comma food(- and food-)	PRRPLPPP
Sfood() comma food2  chatter	TPOPNPPP
Sfood() comma food2  food()	RNJPVPPP
Sfood() comma measure  food(-	PMTPPPPP
Sfood() comma measure  measure	OPPPNPNU
Sfood() comma unknown1  chatter	RPPMRPPP
Sfood() comma unknown2  detail	NPMPUPPP
Sfood() comma unknown2  food()	KOMXQPPP
Sfood() line #exact  food(-	PTMPOPPP
Sfood() line food() line food()	OKWPOPPP
Sfood() stop #01  food()	RRNPOPPP
Sfood() stop #02  food()	PTMPPPPP
Sfood() stop #exact  food()	PUKPPPPP
Sfood() stop a  detail	MVNPOPPP
Sfood() stop detail  a	JPPPPUQP
Sfood() stop detail  aunit	MPPPPNUP
Sfood() stop detail and detail	MOVPNPPP
Sfood() with #01  food()	OORPPPPP
Sfood() with #03  food()	PUKPPPPP
Sfood() with #unit  detail	PKVPPPPP
Sfood() with a  detail	NNUPPPPP
Sfood() with a  detail(-	PMTPOPPP
Sfood() with a  food()	NOSPPPPP
Sfood() with asize  food()	PLWOOPPP
Sfood() with aunit  detail	JWPPPPPP
Sfood() with aunit  food()	OSROOPPP
Sfood() with chatter  food()	KWOOPPPP
Sfood() with chatter comma food()	UNNPPPPP
Sfood() with detail  food()	MVFOYPPP
Sfood() with detail  food(-	PQHPWPPP
Sfood() with detail()  food()	PONPSPPP
Sfood() with food()  #exact	PPPPPPGZ
Sfood() with food()  energy	PPPPPPJW
Sfood() with food()  food(-	PNLPVPPP
Sfood() with food()  measure	OPNPUPLR
Sfood() with food() and food()	QPRPNPPP
Sfood() with food() and food2	TNPPOPPP
Sfood() with food() comma detail	JRQPTPPP
Sfood() with food() with food()	OPRPOPPP
Sfood() with food2  food()	OOKPWPPP
Sfood() with food2 and food()	RKPPTPPP
Sfood() with food2 comma detail	OPKPVPPP
Sfood() with food3  food3	OPVPKPPP
Sfood() with measure  food()	PSGPVPPP
Sfood() with unknown2  food()	PPKPUPPP
Sfood() with unknown3  food()	POJPVPPP
Sfood(-  food-)  #01	PPPPNNUP
Sfood(-  food-)  #02	PPOPNOUO
Sfood(-  food-)  #03	TPPPMMTP
Sfood(-  food-)  #04	TPPPKNSP
Sfood(-  food-)  #unit	OOPPNPUO
Sfood(-  food-)  a	LPPPPUOP
Sfood(-  food-)  chatter	YOROHOOO
Sfood(-  food-)  chatter(-	STQPJPPP
Sfood(-  food-)  detail	VPPPLOOO
Sfood(-  food-)  detail()	ORVPIPPP
Sfood(-  food-)  detail(-	PZKPMPPP
Sfood(-  food-)  food()	PTTOJPOP
Sfood(-  food-)  food(-	PTRPLPPP
Sfood(-  food-)  food1	WQNPLPOP
Sfood(-  food-)  food2	RQTPJPPP
Sfood(-  food-)  food3	VSOPIPPP
Sfood(-  food-)  measure	RPQPJOUO
Sfood(-  food-)  unknown1	[OPPHPOP
Sfood(-  food-)  unknown2	\\RQODPOP
Sfood(-  food-)  unknown3	WOQOKPOP
Sfood(-  food-) and detail	QRSPKPPP
Sfood(-  food-) and detail(-	OXMONOOO
Sfood(-  food-) and food()	PWMONPOP
Sfood(-  food-) and food(-	OYOOKOPO
Sfood(-  food-) colon chatter	XOKPOPPP
Sfood(-  food-) colon energy	PPOPPPVL
Sfood(-  food-) colon food()	PNUONPPP
Sfood(-  food-) colon food3	PPTPNPPP
Sfood(-  food-) comma #exact	OPPPPRQO
Sfood(-  food-) comma #w2	NOOPOOWO
Sfood(-  food-) comma chatter	POVOMPPP
Sfood(-  food-) comma detail	PNYOLPOO
Sfood(-  food-) comma food()	PRTOLOOO
Sfood(-  food-) comma food(-	OSRPMPPP
Sfood(-  food-) comma food1	VONPNPPP
Sfood(-  food-) comma food2	NOXPMPPP
Sfood(-  food-) line detail	ULRPNPPP
Sfood(-  food-) line food()	OMWPNPPP
Sfood(-  food-) stop chatter	UPNPOPPP
Sfood(-  food-) stop detail	VONPNPPP
Sfood(-  food-) stop food()	QRRPMPPP
Sfood(-  food-) with #unit	OPPPPTNP
Sfood(-  food-) with food()	RRROMOOO
Sfood(-  food-) with food3	XMPONOOO
Sfood(-  food-) with unknown2	[OKPMPPP
Sfood(-  food-) with unknown3	SLTOOOOO
Sfood(-  food--  detail--	POKPWPPP
Sfood(-  food--  food-)	RNROQOOO
Sfood(-  food--  food--	QUQPJPPP
Sfood(-  food-- with food--	OVOPMOPP
Sfood(-  measure-)  food()	PPTPLPPP
Sfood(- and food-)  food()	PLMPWPPP
Sfood(- and food-)  food(-	OLMPXPPP
Sfood(- and food-) with detail(-	PWJPPPPP
Sfood(- with food-)  food()	PSRPKPPP
Sfood-)  #01  food()	RYHPOPPP
Sfood-)  #01  food1	XNOPLPPP
Sfood-)  #01  food2	PTNPOPPP
Sfood-)  #02  food(-	PXIPOPPP
Sfood-)  #02  food3	PITPSPPP
Sfood-)  #02  unknown3	KSMPUPPP
Sfood-)  #02 with detail	PULPPPPP
Sfood-)  #04  food()	SMLPTPPP
Sfood-)  #exact  detail	ONQSOPPP
Sfood-)  #exact  food(-	P[GPNPPP
Sfood-)  #exact  food2	NNUPOPPP
Sfood-)  #exact comma detail(-	PXLOOOPO
Sfood-)  #exact comma food()	OWKPOPPP
Sfood-)  #exact comma food(-	PXLPOPPP
Sfood-)  #exact comma unknown3	NTOPPPPP
Sfood-)  #exact line food3	VMOPOPPP
Sfood-)  #unit  detail	NSOQOPPP
Sfood-)  #unit  food()	NXLPOPPP
Sfood-)  #unit  food(-	PTMPPPPP
Sfood-)  #unit comma detail	UOMPOPPP
Sfood-)  #unit with food()	PMTPOPPP
Sfood-)  #w0 with food()	PUMPOPPP
Sfood-)  asize  #w1	VPPPPPKP
Sfood-)  chatter  #02	SPPPPSJP
Sfood-)  chatter  #04	KPPPPPUP
Sfood-)  chatter  #unit	MPPPPWJR
Sfood-)  chatter  #w0	NPOPPNSR
Sfood-)  chatter  #w3	WPPPPOKP
Sfood-)  chatter  chatter	XPOOJPPP
Sfood-)  chatter  detail	ROTPLPPP
Sfood-)  chatter  energy	NPPPPPWL
Sfood-)  chatter  food()	WNMMQPPP
Sfood-)  chatter  food3	VOMOOPPP
Sfood-)  chatter  seller	UOOOOPOO
Sfood-)  chatter  unknown3	ZOLOOOOO
Sfood-)  chatter with food()	LSSPOPPP
Sfood-)  chatter with food(-	OOTPOPPP
Sfood-)  chatter with food2	KSUPOPPP
Sfood-)  detail  #exact	NPPPPPUN
Sfood-)  detail  detail	OOPTNPPP
Sfood-)  detail  food()	PQIOYPPP
Sfood-)  detail  food2	PONPTPPP
Sfood-)  detail  unknown3	QPXPGPPP
Sfood-)  detail with food()	OKYPNPPP
Sfood-)  detail with food2	MRRPOPPP
Sfood-)  detail(-  food-)	PNMPUPPP
Sfood-)  energy  food()	LUMPRPPP
Sfood-)  figure  chatter	LPOPUPPP
Sfood-)  food()  #01	PPPPPUKP
Sfood-)  food()  #02	NPPPOUOP
Sfood-)  food()  chatter	PPTPMPPP
Sfood-)  food()  chatter(-	PSRPLPPP
Sfood-)  food()  detail	PXIPOPPP
Sfood-)  food()  detail()	OXQPIPPP
Sfood-)  food()  detail(-	P\\MPGPPP
Sfood-)  food()  food()	O^QPCPPP
Sfood-)  food()  food(-	P]OPEPPP
Sfood-)  food()  food3	NSRPMPPP
Sfood-)  food()  measure(-	PTQPKPPP
Sfood-)  food()  unknown3	JXSPKPPP
Sfood-)  food() and food()	OSLPRPPP
Sfood-)  food() comma detail	MPMRTPPP
Sfood-)  food() comma food()	RPLPSPPP
Sfood-)  food() comma unknown1	MPPPSPPP
Sfood-)  food() line food()	PUKPPPPP
Sfood-)  food() with detail	QMTPOPPP
Sfood-)  food() with food2	PMTPOPPP
Sfood-)  food() with unknown3	UOLPPPPP
Sfood-)  food(-  food-)	PXJPNPPP
Sfood-)  food1  food(-	POXPIPPP
Sfood-)  food1 with detail(-	PKUPPPPP
Sfood-)  food2 comma detail	OPJOXPPP
Sfood-)  food2 with food()	OKWPOPPP
Sfood-)  food3  chatter	KPOPUPPP
Sfood-)  food3  food3	QRKPRPPP
Sfood-)  measure  chatter	VPNPLPPP
Sfood-)  measure  detail	OOXOLPPP
Sfood-)  measure  measure	MOOONPXP
Sfood-)  measure with food()	OMUPOPPP
Sfood-)  unknown1  chatter(-	OPPRPPPP
Sfood-)  unknown1  detail(-	ONNVPPPP
Sfood-)  unknown1  food()	IMK^QPPP
Sfood-)  unknown1  food(-	ONMVPPPP
Sfood-)  unknown1  food2	KPPWOPPP
Sfood-)  unknown1  food3	IPOWPPPP
Sfood-)  unknown2  food()	LPKXQPPP
Sfood-)  unknown2  food(-	OMUPPPPP
Sfood-)  unknown2 with food()	ONTPPPPP
Sfood-)  unknown2 with food3	NNUPPPPP
Sfood-)  unknown3  food3	TOJPTPPP
Sfood-) and #01  food()	PULPPPPP
Sfood-) and #exact  detail(-	TMPPPPPP
Sfood-) and #exact  food2	SNPPPPPP
Sfood-) and #w0  food()	PVKPOPPP
Sfood-) and a  detail(-	PSNPPPPP
Sfood-) and aunit  food()	MUOPOPPP
Sfood-) and chatter  #w0	KPPPPSUM
Sfood-) and chatter  a	MPPPPSPP
Sfood-) and chatter  aunit	NPPPPTOP
Sfood-) and chatter  food()	IWPOPPPP
Sfood-) and food()  detail	TOKPRPPP
Sfood-) and food()  food()	PFLP_PPP
Sfood-) and food()  food(-	PHOPYPPP
Sfood-) and food() with a	PPPPWHPP
Sfood-) and food() with food()	ORNPPPPP
Sfood-) colon #02  food()	QNQPPPPP
Sfood-) colon #exact  food()	PLTPPPPP
Sfood-) colon #unit  food()	PKUPPPPP
Sfood-) comma #exact  food()	P\\FPOPPP
Sfood-) comma #exact  food(-	PXJPOPPP
Sfood-) comma #w0  food()	OKXPOPPP
Sfood-) comma #w1  food(-	PKUPPPPP
Sfood-) comma a  detail(-	OMUPPPPP
Sfood-) comma chatter  #0/00	NPOPPPXL
Sfood-) comma chatter  #03	JPPPPPSS
Sfood-) comma chatter  #unit	QPPPPOVK
Sfood-) comma chatter  #w0	PPOPPPWK
Sfood-) comma chatter  #w1	LPPPPOVP
Sfood-) comma chatter  detail	IQPPWPPP
Sfood-) comma chatter  food()	MRSNQPPP
Sfood-) comma chatter  measure	MPNPRPSP
Sfood-) comma detail  chatter	PPOPQPPP
Sfood-) comma detail  food()	ONNPUPPP
Sfood-) comma detail and detail	ONTPOPPP
Sfood-) comma detail colon detail	OPLPTPPP
Sfood-) comma detail colon food(-	PPMPTPPP
Sfood-) comma detail comma detail	NOJQZPPP
Sfood-) comma detail with food()	PMLPWPPP
Sfood-) comma food()  food()	PMMPVPPP
Sfood-) comma food()  food2	MPNPVPPP
Sfood-) comma food() and detail	UPKPPPPP
Sfood-) comma food() comma food()	OPUPMPPP
Sfood-) comma food() comma measure	OOPPPRPP
Sfood-) comma food() with a	WPPPPIPP
Sfood-) comma food(-  food-)	POMPUPPP
Sfood-) comma food(- with food-)	PLNPVPPP
Sfood-) comma food(- with food--	PLPPUPPP
Sfood-) comma food3  food()	PMLPWPPP
Sfood-) comma measure  food(-	PTMPPPPP
Sfood-) comma unknown1  chatter	LPRNTPPP
Sfood-) comma unknown1  food()	QPOJVPPP
Sfood-) comma unknown2  detail	OPONUPPP
Sfood-) line #02  food()	PULPPPPP
Sfood-) line #exact  detail(-	PSMPPPPP
Sfood-) line #exact  food()	PUMPPPPP
Sfood-) line #exact  food(-	PTLPPPPP
Sfood-) line chatter  food()	KVOOPPPP
Sfood-) stop #exact  food()	PVKPPPPP
Sfood-) stop #exact  food(-	PWJPPPPP
Sfood-) stop chatter  #w0	MPPPPNUO
Sfood-) stop detail  a	HPPPPUSP
Sfood-) with #01  food()	PGYPPPPP
Sfood-) with #03  food()	PJVPPPPP
Sfood-) with #exact  detail	MOUPPPPP
Sfood-) with #exact  detail(-	PJVPPPPP
Sfood-) with #exact  food()	QIVPPPPP
Sfood-) with #exact  food(-	PKVPPPPP
Sfood-) with #unit  detail	TMPPOPPP
Sfood-) with #unit  food()	QJUPPPPP
Sfood-) with #unit  food(-	PIWPPPPP
Sfood-) with #unit  food2	PLUPOPPP
Sfood-) with #w0  food()	PNSPOPPP
Sfood-) with #w2  food()	PROPPPPP
Sfood-) with a  food()	KPUPQPPP
Sfood-) with aunit  detail	LXMPOPPP
Sfood-) with chatter comma food()	MOUPPPPP
Sfood-) with detail  detail(-	PTIPSPPP
Sfood-) with detail  food()	LUEOZPPP
Sfood-) with detail  food(-	NVMOQPPP
Sfood-) with detail  food2	KWNOQPPP
Sfood-) with food()  detail	SNSQLPPP
Sfood-) with food()  food()	PJSPTPPP
Sfood-) with food() and a	LPPPPUPP
Sfood-) with food() and detail	TSIPRPPP
Sfood-) with food() and food2	OTTPKPPP
Sfood-) with food() comma #w0	NPPPPPNU
Sfood-) with food() comma chatter	WPMPMPPP
Sfood-) with food() comma detail	OPJPXPPP
Sfood-) with food() comma unknown3	QLTPPPPP
Sfood-) with food(- and food-)	PQSPMPPP
Sfood-) with food2 with food()	PTHPUPPP
Sfood-) with unknown3 with food()	PUKPPPPP
Sfood--  food-)  #05	UPPPOPMP
Sfood--  food-)  #exact	NPPPSTNN
Sfood--  food-)  #w0	SPSPPLOQ
Sfood--  food-)  chatter	WQSPFPPP
Sfood--  food-)  chatter()	ULPPPPPP
Sfood--  food-)  detail	RQWQFPOP
Sfood--  food-)  detail()	NRSPMPPP
Sfood--  food-)  detail(-	PNYPIPPP
Sfood--  food-)  food()	QNYPIPPP
Sfood--  food-)  food(-	RVPPIPPP
Sfood--  food-)  food2	XONPMPPP
Sfood--  food-)  food3	RQSPJPPP
Sfood--  food-)  measure	MOTPKPUO
Sfood--  food-)  unknown1	XONPLPPP
Sfood--  food-)  unknown2	XOOPKPPP
Sfood--  food-)  unknown3	QVOPKPPP
Sfood--  food-) and detail	RTOPKPPP
Sfood--  food-) and food()	OSRPLPPP
Sfood--  food-) colon food1	MPVPNPPP
Sfood--  food-) comma #exact	PPPPPUMO
Sfood--  food-) comma #w0	QPOPONSO
Sfood--  food-) comma #w1	XOPPPKOP
Sfood--  food-) comma chatter	WOLPPPPP
Sfood--  food-) comma food()	PTQPLPPP
Sfood--  food-) comma measure	OPQPNNUP
Sfood--  food-) comma unknown1	WPPPJPPP
Sfood--  food-) line food()	SQMPOPPP
Sfood--  food-) with chatter	WPMPLPPP
Sfood--  food-) with detail(-	PLTPPPPP
Sfood--  food-) with food()	PMVPOPPP
Sfood--  food-) with food1	NOUPOPPP
Sfood--  food-) with food2	NPXPKPPP
Sfood--  food-) with measure	UOQPNMPP
Sfood--  food--  food-)	RMUPLPPP
Sfood-- with food-) and food()	PQPPOPPP
Sfood1  chatter  detail()	KSSPOPPP
Sfood1  chatter  food()	RKTRMPPP
Sfood2  #w1  energy	PPPPUOLP
Sfood2  chatter  detail(-	WKNPPPPP
Sfood2  chatter  food()	QNPOQPPP
Sfood2  chatter with food()	RTKPPPPP
Sfood2  food()  detail	TSOPKPPP
Sfood2  food()  food2	NOXPJPPP
Sfood2  food()  food3	OVOPMPPP
Sfood2  food()  unknown3	KSQPQPPP
Sfood2  food() and food()	PJPPVPPP
Sfood2  food() comma detail	POLPVPPP
Sfood2  food(-  food-)	POUPLPPP
Sfood2  food2  food()	POXPIPPP
Sfood2  measure  chatter	NPPPSPPP
Sfood2  measure  food()	POVPKPPP
Sfood2  unknown1  food()	POTPLPPP
Sfood2 comma food() comma detail	OPJPWPPP
Sfood3  chatter  food()	OQLOTPPP
Sfood3  chatter with food()	NUNPPPPP
Sfood3  food()  #02	QPPPPTKP
Sfood3  food()  #unit	PPPPPNUN
Sfood3  food()  food(-	PQTPKPPP
Sfood3  food()  unknown3	XOMPLPPP
Sfood3  food() with food()	OJTPTPPP
Sfood3  food2  food()	PPWPJPPP
Sfood3  food2 comma detail	PPLPTPPP
Sfood3  food3  food(-	PTOPMPPP
Sfood3  measure()  food()	PPUPKPPP
Sfood3  unknown1  chatter	LPPPTPPP
Sfood3 and food()  food()	PHPPXPPP
Smeasure  chatter  food()	TLLRRPPP
Smeasure  chatter with food(-	PMUPOPPP
Smeasure  detail with food()	PTMPPPPP
Smeasure  food()  chatter	XOPPIPPP
Smeasure  food()  food(-	PTRPJPPP
Smeasure  food() with food()	NLYPMPPP
Smeasure  food(-  food-)	OOMPUPPP
Smeasure  food(- with food-)	NOMPWPPP
Smeasure  measure  food()	PQLPSPPP
Smeasure  measure()  detail	OVKPPPPP
Smeasure comma #exact  food()	PTLPPPPP
Smeasure() with #exact  food(-	PKUPPPPP
Smeasure(-  food-)  #01	PPPPPRNP
Smeasure(-  food-)  detail	LPWPMPPP
Smeasure(-  food-)  detail(-	PQTPKPPP
Smeasure(-  food-)  food()	OIVPRPPP
Smeasure(-  food-)  measure	PPPPKRTP
Smeasure--  food-) with food()	PGVPRPPP
Smilk(-  food-)  food()	PUMPNPPP
Smilk(-  milk-)  food(-	PMPPTPPP
Sseller  #04  chatter	LPTPQPPP
Sseller  #unit  detail	NNUPPPPP
Sseller  chatter  chatter	LPPPTPPP
Sseller  food()  chatter	OOUPMPPP
Sseller  food()  detail	NNTPPPPP
Sseller  food()  food()	OHTPUPPP
Sseller  food()  food3	NNOPVPPP
Sseller  food()  measure	QPQPMPRP
Sseller  food()  unknown1	IPXPOPPP
Sseller  food()  unknown2	JPPPVPPP
Sseller  food() and food()	PLOPUPPP
Sseller  food3  detail	OPLPVPPP
Sseller  food3  food(-	PUNPMPPP
Sseller  unknown1 stop #01	OPPPUMOP
Sseller  unknown1 stop detail(-	PLPPUPPP
Sseller  unknown3  detail	PPVPJPPP
Sseller  unknown3  food()	PLPPUPPP
Sseller()  unknown1  #02	PPPPTNNP
Sseller(-  food-)  food()	OQVPKPPP
Sunknown1  a  detail	SMPPPPPP
Sunknown1  a  food()	ZGOPPPPP
Sunknown1  chatter  #w0	RPNPPOMT
Sunknown1  chatter  a	XPPPPIPP
Sunknown1  chatter  food()	TLMTOPPP
Sunknown1  chatter  food(-	WIPPPPPP
Sunknown1  chatter  measure	VPPPOLPP
Sunknown1  detail  chatter	UPPPLPPP
Sunknown1  food()  detail	QOIWPPPP
Sunknown1  food()  unknown3	LOOOVPPP
Sunknown1  food() and food()	RILYQPPP
Sunknown1  food() and food(-	PNNUOPPP
Sunknown1  food() comma food()	OVNONPPP
Sunknown1  unknown1  #exact	KPPPPUPP
Sunknown1  unknown1  food()	WRNIPPPP
Sunknown1  unknown3  food()	LMNVRPPP
Sunknown2  #exact  detail	SLRPOPPP
Sunknown2  #w1  detail	QOPPPPPP
Sunknown2  a  detail	VJPPPPPP
Sunknown2  a  food2	ULPPPPPP
Sunknown2  chatter  #exact	LPPPPTPP
Sunknown2  chatter  detail	VOLPOPPP
Sunknown2  chatter  food()	UGRRPPPP
Sunknown2  chatter  food(-	WLPPMPPP
Sunknown2  detail()  food()	MTPOPPPP
Sunknown2  food()  food()	OMVPNPPP
Sunknown2  food()  food(-	PMSPPPPP
Sunknown2  food()  measure	PPOPVMNP
Sunknown2  food() comma detail	SNRPMPPP
Sunknown2 with aunit  detail	QPPPPPPP
Sunknown2 with food() and detail	TPMPPPPP
Sunknown3  #04  food()	KUPPPPPP
Sunknown3  #exact  detail(-	PVMPNPPP
Sunknown3  #unit  food()	NLVPPPPP
Sunknown3  a  food()	VOLPPPPP
Sunknown3  chatter  a	UPPPPLPP
Sunknown3  chatter  asize	VPPPPJPP
Sunknown3  chatter  food()	UHOWNPPP
Sunknown3  chatter  food(-	VKPPPPPP
Sunknown3  chatter with food()	MVMPPPPP
Sunknown3  detail  food()	NQMPUPPP
Sunknown3  food()  #02	PPPPPJVP
Sunknown3  food()  #exact	PPPPPVJP
Sunknown3  food()  detail	UPQQIPPP
Sunknown3  food()  food()	NRTPMPPP
Sunknown3  food()  measure	PPSPKPSP
Sunknown3  food()  unknown3	ULQPOPPP
Sunknown3  food(-  food-)	ROXPHPPP
Sunknown3  food3  food(-	TKOPRPPP
Sunknown3  measure  food()	UKQRMPPP
Sunknown3  unknown1 with food()	WNLPPPPP
Sunknown3  unknown3  food()	UJPPQPPP
Sunknown3 comma #exact  food()	PRNPPPPP
T #0.02  food() ^ ^	MMPPPVPP
T #0/00  chatter  chatter	UOPPPMPP
T #0/00  food() ^ ^	ONPPNYLP
T #0/00 ^ ^ ^ ^	NOOONOUS
T #01  chatter  #01	TPPPPMOP
T #01  chatter ^ ^	UPPPPOMP
T #01  detail  food()	OPPPPTMP
T #01  detail(-  food-)	OPPPPVLP
T #01  food()  #unit	SPPPPSJP
T #01  food()  #w0	PPPPPULP
T #01  food() ^ ^	PPPPOTMP
T #01  food(-  food-)	NOPPQUNP
T #01 comma #02  food()	LPPPPUPP
T #01 stop food(-  food-)	UPPPPLPP
T #02  #03  unknown2	TPPPPMPP
T #02  chatter  #03	LPPPOOVP
T #02  chatter  #05	UPPPOPLP
T #02  chatter  food(-	PPPPQSLP
T #02  chatter  unknown2	ROPPPMRP
T #02  chatter ^ ^	WPPPOMMP
T #02  detail  detail	PPPPUPKP
T #02  detail  food()	MPPPSQPP
T #02  detail(-  food-)	MOPPOVOP
T #02  food()  #exact	POPPONTP
T #02  food()  a	PPPPPUKP
T #02  food()  chatter	UOPPPMOP
T #02  food()  detail(-	PPPPPJVP
T #02  food()  measure	PPPPSPMP
T #02  food() ^ ^	MOPPOWNP
T #02  food() and a	JPPPSVMP
T #02  food() comma #exact	NPPPONTP
T #02  food() comma food()	OPPPPMTP
T #02  food() with food()	LPPPPXMP
T #02  food(-  food--	POPPOUMP
T #02  food1  #03	RPPPPMQP
T #02  food1  chatter	SPPPPMPP
T #02  food2  chatter	VPPPPNMP
T #02  food2  food(-	O]PPPDPP
T #02  food2  unknown3	MNPPPUPP
T #02  food3  food(-	NPPPRTLP
T #02  food3 ^ ^	OPPPTLRP
T #02  unknown1  chatter	TPPPPMOP
T #02  unknown1  food()	RPPPPMRP
T #02  unknown3  #exact	MPPPOUOP
T #02  unknown3  #unit	KOPPPVPP
T #02  unknown3  chatter	XPPPPKNP
T #02  unknown3  food(-	UPPPPKPP
T #02  unknown3  unknown2	VPPPPKPP
T #02  unknown3 ^ ^	LPRPQULP
T #02  unknown3 and #02	MPPPPTPP
T #02 stop food() ^ ^	TPPPPPLP
T #02 stop food(-  food-)	SPPPPPNP
T #03  chatter  chatter	UOPPPMPP
T #03  chatter  food(-	VOPPPKPP
T #03  food() ^ ^	PNPPQQRP
T #03  food(-  food--	MPPPRSOP
T #03  unknown3  unknown2	VOPPPKPP
T #04  food() ^ ^	KMRPMXPP
T #04  food(-  food-)	KQPPQTOP
T #04  food2  food()	MVPPPMPP
T #04  food2 ^ ^	MNPPPWOP
T #04  unknown3  food()	TOPPPMPP
T #05  chatter  food()	LPPPPTPP
T #05  chatter  food3	LOOPPOTS
T #05  chatter  measure	KTPPSOPP
T #05  food()  #05	NPPPNPVP
T #05  food1  unknown1	WKPPPOPP
T #05  food1 ^ ^	MOWPOPOP
T #05  unknown3  #05	LPPPNWOP
T #exact  chatter  chatter	WPPPPKPP
T #exact  chatter ^ ^	OPPPOMQT
T #exact  detail  #exact	YPPPONKP
T #exact  detail  energy	ZPPPPHOP
T #exact  detail  food()	JPPPUVLP
T #exact  detail  food2	KPPPPVPP
T #exact  detail  food3	HPPPPYOP
T #exact  detail ^ ^	KPPPOMWR
T #exact  food()  #02	SPPPPRLP
T #exact  food()  #unit	PPPPPJWP
T #exact  food()  aunit	PPPPPLTP
T #exact  food()  chatter	KPPPPXMP
T #exact  food()  detail	PPPPPVJP
T #exact  food()  measure	PPPPSPNP
T #exact  food()  unknown1	SPPPPKRP
T #exact  food() ^ ^	OPPPSVIO
T #exact  food2 ^ ^	RPPPPRMP
T #exact  food3  food3	OPPPPTMP
T #exact  unknown2  food()	PPPPPLTP
T #exact  unknown3  #exact	RPPPOSMP
T #exact  unknown3  #unit	PPPPPTLP
T #unit  #exact ^ ^	POPPPOSP
T #unit  #unit  food()	PPPPPLUP
T #unit  chatter  chatter	NPOPONVP
T #unit  chatter ^ ^	NOPPUNKU
T #unit  chatter(-  food-)	PPPPPUKP
T #unit  detail  detail	POUPPQKP
T #unit  detail  food()	OSPPONSP
T #unit  detail(-  food-)	OPOPOVLP
T #unit  food()  #exact	OOPPPMVP
T #unit  food()  #unit	OOPPPJXP
T #unit  food()  chatter	UOPPPLPP
T #unit  food()  food(-	PPPPPVKP
T #unit  food()  measure	SPPPPITP
T #unit  food() ^ ^	OOPPOUNP
T #unit  food() and a	OQPPPSMP
T #unit  food() comma food()	NPPPPVLP
T #unit  food(-  food-)	PPPPOTNP
T #unit  food(- with food-)	PPPPPTLP
T #unit  unknown3  chatter	UPPPPPLP
T #unit  unknown3  food()	ROPPPKSP
T #unit ^ ^ ^ ^	POPONNQS
T #unit and food() ^ ^	PPPPPLUP
T #w0  chatter  chatter	PPOPPOQR
T #w0  chatter  food()	TPOPOTJO
T #w0  chatter ^ ^	NPOPOOSR
T #w0  chatter stop #w0	OPOPPPMT
T #w0  food()  #w0	VPPPPMMP
T #w0  food()  detail	PSPPPKSP
T #w0  food()  food()	NPLPPVRO
T #w0  food() ^ ^	TOSPOTIN
T #w0  food() and chatter	MPPPPSPO
T #w0  food(-  food-)	NQOPOVNO
T #w0  food1  #02	ONPPPTPO
T #w0  unknown1  chatter	TPOPPPMP
T #w0 comma #exact  food()	PPPPOPSN
T #w0 with food() ^ ^	MPPPPOUO
T #w1  chatter  chatter	VPPPPJQP
T #w1  chatter  food()	WPPPPIPP
T #w1  chatter ^ ^	WPPPOOKP
T #w1  detail  food()	NPPPPRPP
T #w1  detail(-  food-)	MOPPOXNP
T #w1 with food() ^ ^	NPPPPNUP
T #w1 with food() and food()	TPPPPPMP
T #w2  chatter  food()	SSPPPKOP
T #w2  detail(-  food-)	NNPPPVOP
T #w2  energy  chatter	MNPPPLPY
T #w2  food()  food()	OVPPRJOP
T #w2  food() with a	XOPPPIPP
T #w2  unknown3  food()	OQUPQKNP
T #w3  #w4 ^ ^	TPPPMPOP
T #w3  chatter  chatter	XPPPPLMP
T #w3  detail(-  food-)	LOPPPWOP
T #w3  food2  food()	OUPPPLPP
T #w3  unknown3 ^ ^	KPPPNPXP
T #w4  food() ^ ^	MNPPPVPP
T a  chatter  #03	KPPPPVPP
T a  chatter  chatter	TPPPRISP
T a  chatter  food()	XPPPPIPP
T a  chatter  measure	EPPPPWTP
T a  chatter  measure()	IPPPPYPP
T a  chatter  unknown1	WPPPPIPP
T a  chatter ^ ^	LPPPPNVP
T a  chatter with a	TPPPPLPP
T a  detail  #w2	JPPPPVPP
T a  detail  chatter	XPPPPIPP
T a  detail  detail(-	IPPPPWPP
T a  detail comma unknown2	MPPPPSPP
T a  food()  food()	LSPPOSOP
T a  food()  food1	WPPPPIPP
T a  food()  measure	JPPPPWPP
T a  food()  unknown1	WPPPPIPP
T a  food()  unknown2	XPPPPIPP
T a  food() and a	HPPPPYPP
T a  food() and chatter	UPPPPLPP
T a  food() comma unknown1	XPPPPIPP
T a  food() stop detail	KPPPPUPP
T a  food() with a	LPPPPUOP
T a  food() with aunit	IPPPPWPP
T a  food() with chatter	TPPPPLPP
T a  food() with food()	OPPPPUNP
T a  food() with food(-	LPPPPUOP
T a  food() with unknown2	SPPPPMPP
T a  food(-  detail--	LPPPPTPP
T a  food(- and food--	KPPPPUPP
T a  food1  food()	SPPPPMPP
T a  food1  measure()	KPPPPUPP
T a  food2  chatter	VPPPPKPP
T a  food2  food(-	KPPPPUPP
T a  food2  unknown2	KPPPPUPP
T a  unknown1  measure	TPPPPLPP
T a  unknown1 and a	TPPPPLPP
T a  unknown2  detail(-	KPPPPUPP
T a  unknown2  food(-	IPPPPWPP
T a  unknown2  unknown1	YPPPOIOP
T a  unknown2  unknown2	VPPPPJPP
T a with food() ^ ^	OPPPPKVP
T asize  chatter  chatter	QPPPOLTP
T asize  detail(-  food-)	MPPPPTPP
T asize  food() ^ ^	MOPPPUOP
T aunit  detail  food(-	LPPPPUPP
T aunit  detail(-  food-)	PPPPPQOP
T aunit  food() and a	KPPPPVPP
T aunit  food() and aunit	JPPPPVPP
T aunit  food2 with chatter	TPPPPLPP
T aunit ^ ^ ^ ^	POOPPNRS
T chatter  #02  chatter	TOPPNPPP
T chatter  #04  food()	LTPPPPPP
T chatter  #exact ^ ^	MPSOQPPP
T chatter  a  unknown2	MPPPSPPP
T chatter  chatter  #exact	YMPPLPPP
T chatter  chatter  #w2	KPPPUPPP
T chatter  chatter  chatter(-	JVPPPPPP
T chatter  chatter  detail(-	LUPPPPPP
T chatter  chatter  energy	ULPPPPPP
T chatter  chatter  food(-	JSPPSPPP
T chatter  chatter  seller	LOPPVPPP
T chatter  chatter  unknown2	TNPPNPPP
T chatter  chatter ^ ^	TQROLOOO
T chatter  detail  food(-	KTPPQPPP
T chatter  detail(-  detail--	JVPPPPPP
T chatter  energy ^ ^	SMPPPPPP
T chatter  food()  #01	LWPPMPPP
T chatter  food()  #exact	IUPPSPPP
T chatter  food()  #w0	KTPPRPPP
T chatter  food()  food()	LUPPOPPP
T chatter  food()  food(-	RJSPRPPP
T chatter  food()  measure	HRSPTPPP
T chatter  food()  unknown2	UNPPNPPP
T chatter  food() ^ ^	LNSOTPPP
T chatter  food() and food()	ZLOPLPPP
T chatter  food() and food(-	KUPPPPPP
T chatter  food() comma detail	JRPPTPPP
T chatter  food(-  food--	KQPPTPPP
T chatter  food1  food(-	KUPPPPPP
T chatter  food2  chatter	UOPONPPP
T chatter  food2  food(-	MSPPQPPP
T chatter  food3  chatter	WMOPMPPP
T chatter  food3  food()	LTPPPPPP
T chatter  food3 ^ ^	NTQPNPPP
T chatter  measure ^ ^	JTOQQPPP
T chatter  seller ^ ^	XPOPIPPP
T chatter  unknown1  chatter	WJOPPPPP
T chatter  unknown2  chatter	TKPPRPPP
T chatter  unknown2 ^ ^	ROUPJPPP
T chatter  unknown3  chatter	UMPPOPPP
T chatter  unknown3  food()	UMNPQPPP
T chatter  unknown3  unknown3	KVPPPPPP
T chatter and a  food(-	KPPPUPPP
T chatter comma #exact ^ ^	JSPPSPPP
T chatter with detail(-  food-)	XPOPKPPP
T chatter with food()  food2	UPOPMPPP
T chatter with food() ^ ^	TOOPOPPP
T chatter with food() comma food()	QRPPNPPP
T chatter with food(-  food-)	SSNPLPPP
T chatter()  chatter  energy	UKPPPPPP
T chatter()  food()  #unit	IYPPPOPP
T chatter(-  food-)  #exact	MSVPJPPP
T chatter(-  food-)  detail(-	OVMPNPPP
T chatter(-  food-)  energy	WIPPPPPP
T chatter(-  food-)  figure	WMPPMPPP
T chatter(-  food-)  food()	PQNPRPPP
T chatter(-  food-)  food(-	SJSPQPPP
T chatter(-  food-) and chatter	TLRPPPPP
T chatter(-  food-) colon food()	TLPPPPPP
T chatter(-  food-) comma chatter	KVPPOPPP
T chatter(-  food-) comma food()	OSPPOPPP
T chatter(-  food-) with food()	KUPPRPPP
T chatter(-  food-) with food(-	KVNPRPPP
T chatter(-  food--  food-)	M[OOLOOO
T detail  #01  food()	KPPPUPPP
T detail  #04  food()	WIPPPPPP
T detail  #exact  chatter	SNOPPPPP
T detail  #exact  detail	NOYPKPPP
T detail  #exact ^ ^	RLVPLPPP
T detail  #unit ^ ^	VNMPOPPP
T detail  #w1 ^ ^	VOLPOPPP
T detail  a  food(-	VKPPPPPP
T detail  aunit  food(-	TLPPPPPP
T detail  chatter  #02	TOPPNPPP
T detail  chatter  chatter	ZJOPNPPP
T detail  chatter  food2	NSPPPPPP
T detail  chatter  unknown3	MSTPKPPP
T detail  chatter with chatter	PNSPOPPP
T detail  chatter with food()	WMNPNPPP
T detail  detail  #exact	NOVPNPPP
T detail  detail  chatter	WOPPJPPP
T detail  detail  food()	IUPPTPPP
T detail  detail ^ ^	PMUOOPPP
T detail  detail and a	OPKPVPPP
T detail  detail(-  food-)	PULOQOPP
T detail  energy ^ ^	TKPPPPPP
T detail  figure  chatter	RPRPLPPP
T detail  figure  food3	VNMPOPPP
T detail  food()  #01	OSMPQPPP
T detail  food()  #02	NWLPOPPP
T detail  food()  #exact	LQTPOPPP
T detail  food()  #unit	G[NPPPPP
T detail  food()  #w0	MOOPUPPP
T detail  food()  a	WJPPPPPP
T detail  food()  chatter	PRPPPPPP
T detail  food()  detail	KRTPPPPP
T detail  food()  detail(-	QUIPRPPP
T detail  food()  energy	KTNPSPPP
T detail  food()  food()	KWOOPPPP
T detail  food()  food(-	K[NPMPPP
T detail  food()  food2	ITOPTPPP
T detail  food()  food3	NSLPSPPP
T detail  food()  unknown1	PSLPRPPP
T detail  food() ^ ^	LUQOQOOO
T detail  food() and #unit	VKPPPPPP
T detail  food() and a	JWNPPPPP
T detail  food() and food()	PNOPTPPP
T detail  food() and food(-	JRTPQPPP
T detail  food() comma #exact	JUNPTPPP
T detail  food() comma aunit	VNMPPPPP
T detail  food() comma chatter	KUOPQPPP
T detail  food() comma detail	IVNPTPPP
T detail  food() comma unknown1	JVRPNPPP
T detail  food() line #unit	ONTPPPPP
T detail  food() with chatter	LVOPPPPP
T detail  food() with food()	OOOPTPPP
T detail  food(-  chatter--	KUPPPPPP
T detail  food(-  food-)	KTNOVOPP
T detail  food(-  food--	RNNPRPPP
T detail  food(- and food-)	VIPPQPPP
T detail  food(- and food--	MPNPTPPP
T detail  food2  chatter	TLPPPPPP
T detail  food2  food()	IWLPUPPP
T detail  food2  food(-	MSPPPPPP
T detail  food2  unknown2	UKPPPPPP
T detail  food2 ^ ^	MURPLPPP
T detail  food3  food()	KWOPPPPP
T detail  measure  measure	KPQPTPPP
T detail  measure ^ ^	NPNUOPPP
T detail  unknown1  unknown1	WIPPPPPP
T detail  unknown1 ^ ^	XPKPMPPP
T detail  unknown3  chatter	UJRPOPPP
T detail and a  food()	ROUOKPPP
T detail and food() ^ ^	MPNPVPPP
T detail comma #exact  food()	NOUPOPPP
T detail comma #exact ^ ^	MPMPVPPP
T detail comma chatter  chatter	OPMPUPPP
T detail comma detail  food()	VKQPOPPP
T detail comma detail(-  food-)	NOLTRPPP
T detail comma food()  #exact	LPTQOPPP
T detail comma food()  chatter	VKPPPPPP
T detail with aunit  food()	PPTPLPPP
T detail with detail  food()	XPLPMPPP
T detail with detail(-  food-)	XPMPLPPP
T detail with food()  food()	XONPLPPP
T detail with food() ^ ^	RMVPLPPP
T detail with food() and food()	]OIPLPPP
T detail with food() comma food()	WPLPNPPP
T detail with food(-  food-)	VOQPKPPP
T detail with food2  food()	VOOPLPPP
T detail with unknown2  food()	UOLPPPPP
T detail()  chatter  chatter	LRPPSPPP
T detail()  detail  food()	VLPPPPPP
T detail()  food()  chatter	PTNPOOPP
T detail()  food()  food()	PNWPLPPP
T detail()  food()  food(-	OVNPNPPP
T detail()  food() ^ ^	KURPPPOP
T detail()  measure  food()	VNPOOPPO
T detail() ^ ^ ^ ^	PSMOTPOO
T detail() comma unknown2  food(-	UKPPPPPP
T detail(-  chatter--  food-)	OURPKPPP
T detail(-  food-)  #01	PUOPLPPP
T detail(-  food-)  #unit	NVRPKPPP
T detail(-  food-)  chatter	VLVOJOOO
T detail(-  food-)  detail	PNQPRPPP
T detail(-  food-)  food(-	PVNPMPPP
T detail(-  food-)  food2	WIRPPPPP
T detail(-  food-)  food3	SJSPQPPP
T detail(-  food-)  measure	PLPPUPPP
T detail(-  food-)  unknown1	SIOPTPPP
T detail(-  food-) and #exact	PKVPPPPP
T detail(-  food-) and chatter	LWNPOPPP
T detail(-  food-) and food(-	OTKPRPPP
T detail(-  food-) and measure(-	PNRPPPPP
T detail(-  food-) comma chatter	PQMPSOPP
T detail(-  food-) comma detail	PPNPRPPP
T detail(-  food-) stop chatter	VJPPPPPP
T detail(-  food-) with food()	MMTOTOPP
T detail(-  food--  food-)	OVMOQOOO
T detail(-  food--  food--	OMKPXPPP
T detail(-  food-- and food-)	PSRPLPPP
T detail(- and food--  food-)	LWQPMPPP
T energy  #exact  food()	NOPPPMPV
T energy  chatter  chatter	ROPPONPQ
T energy  chatter  chatter()	OPPPPLPU
T energy  detail(-  food-)	OPPPPWPK
T energy  food() ^ ^	ONPPOYOK
T energy  food(-  food-)	OPPPTTLM
T energy  measure  food()	PPPPPVNM
T energy ^ ^ ^ ^	OOOPONRT
T energy with unknown1 ^ ^	PPPPOPMT
T figure  chatter  chatter	\\IPPMOPP
T figure  chatter  food()	GUPPTPPP
T figure  chatter  food(-	FWPPTPPP
T figure  chatter  food2	GXPPRPPP
T figure  chatter  unknown1	WMPPMPPP
T figure  chatter  unknown2	WKPPOPPP
T figure  chatter  unknown3	VKPPPPPP
T figure  food2  food()	JRPPSPPP
T figure  food2  food(-	IWPPPPPP
T figure  food3  chatter	VMPPOPPP
T figure  food3  unknown1	TNPPOOPP
T figure  unknown3  chatter	WLPPNPPP
T food()  #01  food()	NTTPKPPP
T food()  #01  food(-	NUOPNPPP
T food()  #02  chatter(-	OSNPOPPP
T food()  #02  food()	LVPPNPPP
T food()  #02  food(-	NULPPPPP
T food()  #02 and aunit	PMPPSPPP
T food()  #04  food()	NRMPSPPP
T food()  #exact  detail(-	OWLPOPPP
T food()  #exact  food()	MRUPMPPP
T food()  #exact ^ ^	NROPRPPP
T food()  #unit  detail(-	NROPQPPP
T food()  #unit  food()	LZNPMPPP
T food()  #unit  food(-	PRMPRPPP
T food()  #unit ^ ^	MTNPRPPP
T food()  #w0  food()	NXOPLPPP
T food()  #w0 ^ ^	PJTPRPPP
T food()  #w1 ^ ^	MMPPUPPP
T food()  #x2 ^ ^	NNOPUPPP
T food()  #x2 comma food()	LTPPPPPP
T food()  a  food()	OYNPKPPP
T food()  chatter  #0/00	ONMPVPPP
T food()  chatter  #exact	KSQRPPPP
T food()  chatter  #unit	KRRPPPPP
T food()  chatter  #w0	MQRPPPPP
T food()  chatter  aunit	MVMPPPPP
T food()  chatter  chatter	XONNOOOO
T food()  chatter  food()	JXNPQPPP
T food()  chatter  food1	XHPPQPPP
T food()  chatter  food2	RNOPSPPP
T food()  chatter  measure	SKPPRPPP
T food()  chatter  unknown1	YIOPPPPP
T food()  chatter  unknown2	ZGKPUPPP
T food()  chatter  unknown3	WJQOOPPP
T food()  chatter and food()	ITSPPPPP
T food()  chatter stop chatter	WIPPPPPP
T food()  chatter with chatter	WLOOOPPP
T food()  chatter with food()	GRRPVPPP
T food()  chatter with food(-	KTOPRPPP
T food()  chatter(-  food-)	MZNPMPPP
T food()  chatter(-  food--	PTPPKPPP
T food()  detail  food()	PXNPJPPP
T food()  detail  food2	UKPPQPPP
T food()  detail  measure	PLNPVPPP
T food()  detail ^ ^	QLTQOPPP
T food()  detail with food()	LLVPSPPP
T food()  detail(-  food-)	OXMONPPP
T food()  detail(-  food--	OUNPNPPP
T food()  energy ^ ^	WKNQOPPP
T food()  food()  #02	KVPPOPPP
T food()  food()  #03	OSPPNPPP
T food()  food()  #unit	MTQPNPPP
T food()  food()  chatter(-	QUMPMPPP
T food()  food()  detail(-	KTQPQPPP
T food()  food()  energy	OUJPRPPP
T food()  food()  food()	KQYONPPP
T food()  food()  food(-	LWQPMPPP
T food()  food()  food2	NOVPMPPP
T food()  food()  food3	NL[PKPPP
T food()  food()  measure	PRLPRPPP
T food()  food()  unknown3	SPTPIPPP
T food()  food() and a	NSQPNPPP
T food()  food() and food()	NK\\PKPPP
T food()  food() and food(-	MOTPPPPP
T food()  food() comma food()	OUIPSPPP
T food()  food() with #unit	KTOPQPPP
T food()  food() with aunit	KULPSPPP
T food()  food() with chatter	LTPPOPPP
T food()  food() with unknown1	WIPPPPPP
T food()  food(-  food-)	OUNOOPOP
T food()  food(-  measure--	PUOPLPPP
T food()  food1  chatter	VIQPPPPP
T food()  food1  unknown2	ZFPPPPPP
T food()  food1 ^ ^	RLMPVPPP
T food()  food1 with chatter	SMPPPPPP
T food()  food2  #unit	PSRPKPPP
T food()  food2  chatter	XFQPQPPP
T food()  food2  food()	NOXPMPPP
T food()  food2  food2	RKRPRPPP
T food()  food2 ^ ^	UKNOSPPP
T food()  food2 comma food()	VJPPPPPP
T food()  food3  food()	PROPOPPP
T food()  food3  unknown2	UKPPPPPP
T food()  food3 ^ ^	SPPPMPPP
T food()  measure  detail(-	PVOPKPPP
T food()  measure  food()	M[PPHPPP
T food()  measure  food(-	SLRPOPPP
T food()  measure ^ ^	QPKQTPPP
T food()  measure and a	KRPPTPPP
T food()  unknown1  a	KUPPPPPP
T food()  unknown1  chatter	ZHPMQPPP
T food()  unknown1  food()	KPLSVPPP
T food()  unknown1  unknown1	WIPPPPPP
T food()  unknown1  unknown2	SITPPPPP
T food()  unknown1 ^ ^	QOPSLPPP
T food()  unknown1 stop a	VJPPPPPP
T food()  unknown2  chatter	TLPPPPPP
T food()  unknown2  detail(-	SMNPRPPP
T food()  unknown2  food(-	ZFPPPPPP
T food()  unknown2  unknown1	WIPPPPPP
T food()  unknown2  unknown2	]CPPPPPP
T food()  unknown2  unknown3	TLPPPPPP
T food()  unknown2 ^ ^	ZITNLPPP
T food()  unknown2 with food()	GYNPQPPP
T food()  unknown3  #02	LUPPPPPP
T food()  unknown3  #unit	SLTPMPPP
T food()  unknown3  chatter	YIOPNPPP
T food()  unknown3  detail(-	OWMPNPPP
T food()  unknown3  unknown3	VOMPNPPP
T food()  unknown3 with chatter	VJPPPPPP
T food() ^ ^ ^ ^	ORPRPONO
T food() and #02  food()	LOVPPPPP
T food() and #02  food(-	OUKPPPPP
T food() and #unit  food()	MNRPSPPP
T food() and #unit  food(-	NUNPPPPP
T food() and chatter  a	WIPPPPPP
T food() and chatter  food()	MVNOPPPP
T food() and detail  a	PUKPPPPP
T food() and food()  chatter	OSQOMPPP
T food() and food()  food()	JQHO_PPP
T food() and food() ^ ^	NRTQLPPP
T food() and food() and food()	KUQPPPPP
T food() and food() comma #exact	PPSPMPPP
T food() and food() comma a	MPUPMPPP
T food() and food() comma chatter	QMTOPPPP
T food() and food() comma food()	NPVPLPPP
T food() and food() with unknown3	ONVPMPPP
T food() and food(-  food-)	KROPUPPP
T food() and unknown2  chatter	VJPPPPPP
T food() colon #02  food()	VJPPQPPP
T food() colon chatter  chatter	VJPPPPPP
T food() colon food()  food()	OLOPVPPP
T food() colon food() comma food()	KSOPSPPP
T food() colon food(-  food-)	UKOPRPPP
T food() comma #exact  detail(-	PWJPOPPP
T food() comma #exact  food()	OORPPPPP
T food() comma #exact ^ ^	OMOQUPPP
T food() comma #unit  food(-	RSLPPPPP
T food() comma #w0 ^ ^	POUPLPPP
T food() comma chatter  #w0	NPVPMPPP
T food() comma chatter  a	RORNOPPP
T food() comma detail(-  food-)	PTLORPPP
T food() comma food()  #exact	PUKPQPPP
T food() comma food()  #unit	PTLPPPPP
T food() comma food()  food()	MRQRMPPP
T food() comma food() ^ ^	PQKPTPPP
T food() comma food() and a	JRUOPPPP
T food() comma food() and food()	LNYPMPPP
T food() comma food() comma #unit	PSMPPPPP
T food() comma food() comma food()	NKVOQPPP
T food() comma food() with food()	PMNPVPPP
T food() comma food() with measure	PPSPMPPP
T food() comma food(-  food-)	OPNOTPPP
T food() comma measure  food()	NMSRPPPP
T food() line #exact  food(-	PTMPPPPP
T food() line figure  chatter	MTPPPPPP
T food() line food()  #exact	PTLPPPPP
T food() line food() ^ ^	ORQPOPPP
T food() stop chatter  chatter	NSPPPPPP
T food() stop chatter  food(-	VJPPPPPP
T food() stop chatter  unknown1	VLOOPPPP
T food() stop detail  a	JWPPPPPP
T food() stop detail(-  food-)	SMOPQPPP
T food() stop food()  chatter	UMPOPPPP
T food() stop food() ^ ^	UMOPOPPP
T food() stop food(-  food-)	WIPPPPPP
T food() with #02  food()	KTPPQPPP
T food() with #02  food(-	MSPPPPPP
T food() with #unit  food()	HSTPRPPP
T food() with #unit ^ ^	TPMPPPPP
T food() with a  chatter	TNOPPPPP
T food() with a  food()	KPVPPPPP
T food() with aunit  food()	LTPPQPPP
T food() with chatter  chatter	VMPNOPPP
T food() with chatter  food()	JVPPPPPP
T food() with chatter  food1	UKPPPPPP
T food() with chatter  food2	VJPPPPPP
T food() with chatter  unknown2	VJPPPPPP
T food() with detail(-  food-)	MQPPSPPP
T food() with food()  chatter	LOVOPPPP
T food() with food()  food()	KRQPSOPP
T food() with food() ^ ^	OUOPNPPP
T food() with food() and food()	KRPQSPPP
T food() with food() comma food()	NRLRRPPP
T food() with food(-  food-)	LQQOTPPP
T food() with measure ^ ^	RTNPLPPP
T food() with unknown2  chatter	WJPPPPPP
T food() with unknown3 ^ ^	PKUPPPPP
T food(-  detail--  food-)	OPPSOPPP
T food(-  food-)  #01	QULPNPPP
T food(-  food-)  #02	NXLPOPPP
T food(-  food-)  #w1	SJRPQPPP
T food(-  food-)  chatter	UQKOROOO
T food(-  food-)  detail	QPUPKPPP
T food(-  food-)  detail(-	QWOPIPPP
T food(-  food-)  energy	QTRPIPPP
T food(-  food-)  food()	MQYOLOOO
T food(-  food-)  food(-	PYOPJPPP
T food(-  food-)  food2	WIUPLPPP
T food(-  food-)  food3	PXPPHPPP
T food(-  food-)  measure	NTKPTPPP
T food(-  food-)  unknown1	RLQPQPPP
T food(-  food-)  unknown2	WLSPKPPP
T food(-  food-)  unknown3	RRPPKPPP
T food(-  food-) and a	NQOPSPPP
T food(-  food-) and food()	LKWOSPPP
T food(-  food-) and food(-	NSTPLPPP
T food(-  food-) comma chatter	PRPPPPPP
T food(-  food-) comma detail	NMRPTPPP
T food(-  food-) line chatter	OUPPLPPP
T food(-  food-) line food()	PSKPRPPP
T food(-  food-) with food()	LQHO]OPP
T food(-  food--  food-)	OSPOQOOO
T food(- and food-)  chatter	TOPPNPPP
T food(- and food-)  food(-	NRPPPPPP
T food(- and food-)  unknown3	TLPPPPPP
T food(- and food-) ^ ^	PPTPMPPP
T food(- and food-) comma chatter	TLPPPPPP
T food(- with food--  food-)	PULPOPPP
T food-)  #02  food()	PUQPKPPP
T food-)  #exact ^ ^	RVMPLPPP
T food-)  #unit ^ ^	MQOPTPPP
T food-)  chatter  chatter	SJUPQOOP
T food-)  chatter ^ ^	SPNPOPPP
T food-)  chatter with food()	LNRPTPPP
T food-)  detail(-  food-)	PTPPLPPP
T food-)  energy ^ ^	QNLPUPPP
T food-)  food()  #exact	PUSPIPPP
T food-)  food()  detail(-	PMMPVPPP
T food-)  food()  food(-	PULPOPPP
T food-)  food()  food3	PKOPUPPP
T food-)  food()  unknown3	PMNPUPPP
T food-)  food() ^ ^	OTQPMPPP
T food-)  food() and food()	PNLPVPPP
T food-)  food() line #01	PPTPLPPP
T food-)  food() line food()	PSSPJPPP
T food-)  unknown1  food()	MOTTMPPP
T food-) and a  food(-	PLNPVPPP
T food-) and food(-  food-)	PLNPWPPP
T food--  food-)  chatter	PLMOZOOO
T food--  food-)  food(-	PUPPKPPP
T food--  food-) ^ ^	PNUPOPOP
T food-- and food-)  food()	PSPPMPPP
T food1  chatter  chatter	ZMOOLOOO
T food1  chatter  detail()	UMPPNPPP
T food1  chatter ^ ^	TRNPMPPP
T food1  detail  food(-	KVPPPPPP
T food1  detail(-  food-)	IUPPRPPP
T food1  food()  #unit	KTRPPPPP
T food1  food()  chatter	TKPPSOPP
T food1  food()  detail(-	MVRPLPPP
T food1  food()  food()	KRTPOPPP
T food1  food()  unknown3	UMPOPPPP
T food1  food(-  food-)	ISROUOOO
T food1  food2  food()	NSPPPPPP
T food1  unknown3  food(-	KUPPPPPP
T food1 comma chatter  food(-	SMPPPPPP
T food1 with chatter  chatter	UNPPNPPP
T food1 with detail(-  food-)	KPSPSPPP
T food1 with food()  food()	UPOPLPPP
T food1 with food(-  food-)	VPOPLPPP
T food2  #exact ^ ^	NJSPUPPP
T food2  #w1  energy	KUPPPPPP
T food2  chatter ^ ^	ONWONPPP
T food2  chatter with food()	RSMPPPPP
T food2  detail  #exact	KUPPPPPP
T food2  detail with food(-	TPNPNPPP
T food2  detail()  chatter	MWOPMPPP
T food2  food()  food()	MRWPKPPP
T food2  food()  food(-	OTPPMPPP
T food2  food()  food2	KVRPMPPP
T food2  food()  measure	KTPPRPPP
T food2  food()  unknown1	PKUPPPPP
T food2  food() and aunit	MROPRPPP
T food2  food() with aunit	LUPPPPPP
T food2  food() with food()	LTPPPPPP
T food2  food(-  food-)	QNMOUPPP
T food2  food2  chatter	TKTPMPPP
T food2  food2  food()	IXMPSPPP
T food2  food2  food3	KUPPPPPP
T food2  food2 ^ ^	RSNQMPPP
T food2  food3  food(-	KUPPPPPP
T food2  food3 ^ ^	RNPPPPPP
T food2  measure  chatter	KWOPPPPP
T food2  measure ^ ^	KSOPSPPP
T food2  unknown1  chatter	VMOPNPPP
T food2  unknown1 ^ ^	SQPPMPPP
T food2  unknown2  chatter	UKPPPPPP
T food2  unknown3 ^ ^	WPNPKPPP
T food2 and food() ^ ^	OPSPOPPP
T food2 with aunit  food()	SPPPMPPP
T food2 with food()  food()	NPNOUPPP
T food2 with food() ^ ^	XOQPHPPP
T food2 with food() and food()	JSOPUPPP
T food2 with food(-  food--	OOTPNPPP
T food3  #02  food()	NNNPWPPP
T food3  #exact  food()	OVRPIPPP
T food3  #exact ^ ^	LOQPTPPP
T food3  chatter  #unit	JTRPPPPP
T food3  chatter  chatter	TKQPPPPP
T food3  chatter  food()	JUOPRPPP
T food3  chatter  food(-	VKPPPPPP
T food3  chatter comma food()	WOLPNPPP
T food3  chatter(-  food-)	NSOPRPPO
T food3  detail  food()	MQOPTPPP
T food3  detail ^ ^	WPKPNPPP
T food3  detail() ^ ^	OUOPMPPP
T food3  energy ^ ^	TLPPPPPP
T food3  food()  #unit	MRSPNPPP
T food3  food()  chatter	SLSPNPPP
T food3  food()  detail	MSMPTPPP
T food3  food()  food()	JWQPOPPP
T food3  food()  food(-	MWNPNPPP
T food3  food()  food2	TQPPKPPP
T food3  food()  food3	MPXPKPPP
T food3  food()  unknown1	TLPPPPPP
T food3  food()  unknown3	UMRPMPPP
T food3  food() with food()	LQPPTPPP
T food3  food(-  food--	NPOPTPPP
T food3  food2 ^ ^	OOUPMPPP
T food3  food3  food()	LTSPNPPP
T food3  food3 ^ ^	RSQPJPPP
T food3  unknown2 ^ ^	UOOPMPPP
T food3  unknown3  food(-	NSOPPPPP
T food3  unknown3 ^ ^	UMRPLPPP
T food3 and food()  chatter	VJPPPPPP
T food3 and food() ^ ^	LPTPQPPP
T measure  #01  food()	PPPPNNUP
T measure  #03  food(-	LWPPPMPP
T measure  #unit  food()	RPPPOSLP
T measure  #w1 ^ ^	XPOPMOMP
T measure  chatter  chatter	YMOPQJQO
T measure  chatter  food()	PSQPQMNP
T measure  chatter ^ ^	KQOPPPUP
T measure  chatter(-  food-)	LOPPPVPP
T measure  detail  detail	PPOPNOTP
T measure  detail  food()	OMPPQXLP
T measure  detail  food(-	PNPPPWLP
T measure  detail ^ ^	QONPOOUP
T measure  detail(-  detail--	OOPPQTMP
T measure  detail(-  food-)	LSPPRTLP
T measure  detail(-  food--	OMPPPVOP
T measure  food()  #exact	LVPPPNPP
T measure  food()  chatter	TPOORNOO
T measure  food()  food()	NRPPQTKP
T measure  food()  food2	RQOPUKNP
T measure  food()  unknown2	VPPPPKPP
T measure  food() ^ ^	KPQPR\\GO
T measure  food() and #unit	KPPPPUPP
T measure  food() and a	JOPPOXPP
T measure  food() and food()	RPPPPLSP
T measure  food() stop food()	UPPPPKPP
T measure  food(-  food-)	MTMOTSLO
T measure  food1  detail(-	LVPPPNPP
T measure  measure  detail(-	NOPPPVMP
T measure  measure  food()	OOPPNZKP
T measure  measure  food(-	KKPPSYNP
T measure  measure ^ ^	OPMPLMZR
T measure  measure comma food()	PSPPPJRP
T measure  measure with food()	PPPPNOSP
T measure  measure()  food()	MOPPPZKP
T measure  measure() ^ ^	PPOPNHVV
T measure  milk()  food()	LLPPPXPP
T measure  unknown1  food()	PPPPLNWP
T measure  unknown3  chatter	UOPPPLPP
T measure  unknown3  food()	RUOPRLMP
T measure ^ ^ ^ ^	NOPPQNSQ
T measure and food() ^ ^	OPOPMOVO
T measure with a  food()	PPPPLPUP
T measure()  food() ^ ^	NJPPPZNP
T measure()  food3  food()	PMPPPTPP
T milk(-  food-) ^ ^	OUPPNPPP
T milk(-  milk-)  food(-	PNOPTPPP
T seller  #02  food(-	WIPPPPPP
T seller  #03  food()	UKPPPPPP
T seller  #unit  detail	SLPPRPPP
T seller  chatter(-  food-)	MSPPPPPP
T seller  detail(-  food-)	KWPPPOPP
T seller  food()  food()	LUOPPPPP
T seller  food()  measure	KSPPRPPP
T seller  food() and a	MSPPPPPP
T seller  food(-  food-)	F[PPPOPP
T seller  measure  detail(-	UKPPPPPP
T unknown--  food-)  unknown1	UPPPKPPP
T unknown1  #02  food()	KTPPRPPP
T unknown1  chatter  chatter	WOPPKPPP
T unknown1  chatter ^ ^	VOOPMPOP
T unknown1  food()  chatter	ULPPPPPP
T unknown1  food()  unknown1	TPQPLPPP
T unknown1  food() ^ ^	TPSPJPPP
T unknown1  food() with detail(-	TPMPOPPP
T unknown1  food2  food(-	JVPPPPPP
T unknown1  measure ^ ^	HPSPUPPP
T unknown2  chatter  chatter	XNOPMOOP
T unknown2  detail  food()	TKOPRPPP
T unknown2  food()  #unit	IWPPPPPP
T unknown2  food()  chatter	UMPPPOPP
T unknown2  food()  detail	IUPPRPPP
T unknown2  food()  food(-	LVPPNPPP
T unknown2  food() and a	KPPPUPPP
T unknown2  food() and food()	JTSPPPPP
T unknown2  food() comma food()	WPPPJPPP
T unknown2  food(-  food-)	ZJOPPOPO
T unknown2  measure  food(-	TLPPPPPP
T unknown2 with food(-  food-)	TPOPOPPP
T unknown3  #02 ^ ^	WOPPJPPP
T unknown3  #03  unknown3	VKPPPPPP
T unknown3  #04 ^ ^	UPNPMPPP
T unknown3  #05  unknown3	MTPPPPPP
T unknown3  #exact  food()	SKSPPPPP
T unknown3  #unit ^ ^	JRQPTPPP
T unknown3  chatter  #04	TOPPNPPP
T unknown3  chatter  chatter	YLOPLPPP
T unknown3  chatter  detail	HUPPSPPP
T unknown3  chatter  food(-	UKPPPPPP
T unknown3  chatter ^ ^	XOMPMPPP
T unknown3  chatter(-  food-)	JWPPOPPP
T unknown3  detail() ^ ^	LSPPRPPP
T unknown3  energy ^ ^	VJPPPPPP
T unknown3  food()  #exact	JWOPOPPP
T unknown3  food()  #unit	JXOPOPPP
T unknown3  food()  #w0	KUPPPPPP
T unknown3  food()  detail	IUOPTPPP
T unknown3  food()  food()	JWRPNPPP
T unknown3  food()  measure	LOOPVPPP
T unknown3  food()  unknown3	TNOQNOPP
T unknown3  food() and food()	URNPLPPP
T unknown3  food() with #01	KUPPPPPP
T unknown3  food(-  food-)	RKRPROPP
T unknown3  food(-  food--	MTPPPPPP
T unknown3  food2  food()	KWQPNPPP
T unknown3  food3  food()	NSSPMPPP
T unknown3  food3 ^ ^	TORRIPPP
T unknown3  measure  food()	QQOPOPPP
T unknown3  measure ^ ^	IRUPQPPP
T unknown3  unknown2  chatter	SMPPPPPP
T unknown3  unknown2  food()	KVPPPPPP
T unknown3  unknown3  food()	VKOPQPPP
T unknown3 and #02  food()	LSPPQPPP
T unknown3 and food() ^ ^	LNUPQPPP
T unknown3 with detail(-  food-)	UKOPQPPP
T unknown3 with food() ^ ^	XMOPLPPP
Tand #w0  food() ^ ^	OOMPOVOO
Tand a  chatter  chatter	UPPPPLPP
Tand a  chatter(-  food-)	KPPPOWPP
Tand a  detail  food()	TPPPPLPP
Tand a  detail(-  food-)	LPPPOVPP
Tand a  food() ^ ^	LPOPOWOP
Tand a  food() with chatter	VPPPPJPP
Tand a  food(-  food-)	IPPPOYPP
Tand a  food3 ^ ^	MPPPOTPP
Tand a  unknown3  chatter	TPPPPMPP
Tand a  unknown3 ^ ^	KPPPPUPP
Tand chatter with food() ^ ^	UPMPOPPP
Tand chatter(-  food-) ^ ^	OLSOSPPP
Tand detail  a  food()	WMNPOPPP
Tand detail  food() ^ ^	NSWPIPPP
Tand detail  food() comma measure	KQPPUPPP
Tand detail  food(-  food-)	MXPPLPPP
Tand detail  unknown3 ^ ^	NVNPNPPP
Tand detail with food() ^ ^	VPLPOPPP
Tand detail(-  detail--  food-)	PLOPVPPP
Tand detail(-  food-)  #unit	PVOPKPPP
Tand detail(-  food-)  food()	PBOP^PPP
Tand detail(-  food-) ^ ^	OTTOKOOP
Tand detail(-  food-) and food()	PWOPKPPP
Tand detail(-  food--  food-)	PUMPPPPP
Tand detail--  food-) ^ ^	PTPPMPPP
Tand energy  food() ^ ^	PPPPNUNO
Tand food()  #exact ^ ^	PUPPLPPP
Tand food()  chatter  chatter	M^POGPPP
Tand food()  chatter ^ ^	OROROPPP
Tand food()  detail(-  food-)	PLPPTPPP
Tand food()  energy ^ ^	PVPPJPPP
Tand food()  food()  chatter	PMOPUPPP
Tand food()  food()  food()	PNOPSPPP
Tand food()  food() ^ ^	PINPZPPP
Tand food()  food(-  food-)	PFOP\\PPP
Tand food()  food3  food()	PLPPTPPP
Tand food()  unknown1  food()	PUPPKPPP
Tand food() and a  food()	PSPPNPPP
Tand food() and food() ^ ^	PUOPMPPP
Tand food() comma detail ^ ^	PKPPVPPP
Tand food() with a  food()	PLPPTPPP
Tand food() with chatter ^ ^	TNQPMPPP
Tand food() with food(-  food-)	PJQPUPPP
Tand food(-  chatter--  food-)	PVPPKPPP
Tand food(-  food-)  chatter	RVOPJPPP
Tand food(-  food-)  detail(-	PJPPVPPP
Tand food(-  food-)  food()	PKOPVPPP
Tand food(-  food-)  food(-	PIPPWPPP
Tand food(-  food-) ^ ^	NVQQLOOO
Tand food(-  food-) comma #exact	PLPPTPPP
Tand food(-  food-) comma unknown1	PKPPWPPP
Tand food(-  food--  food-)	OOOPTPPP
Tand food-)  chatter  seller	PTPPMPPP
Tand food-)  food(-  food-)	PLPPVPPP
Tand food-) with aunit  food()	PWPPIPPP
Tand food1  food() ^ ^	MURPLPPP
Tand unknown3 ^ ^ ^ ^	OOTPNPPP
Tcolon #01  food(-  food-)	TPPPRKPP
Tcolon #02  food(-  food-)	MPPPPUNP
Tcolon #exact  detail  food()	PPPPPTNP
Tcolon #exact  detail ^ ^	PPPPPNSP
Tcolon #exact  food() comma #exact	PPPPPVKP
Tcolon #exact  food() comma food()	PPPPPTMP
Tcolon detail  food()  chatter	OOUPMPPP
Tcolon detail  food() comma food()	LPWPNPPP
Tcolon detail  food() with food()	UPMPOPPP
Tcolon detail(-  food-) comma food()	POTPOPPP
Tcolon food()  chatter  food()	UPKPPPPP
Tcolon food() comma food() comma food()	SNPPOPPP
Tcolon food(-  food-) comma food()	ONVPOPPP
Tcolon food3  food()  food()	OOUPMPPP
Tcolon food3 comma food() comma food()	OOVPLPPP
Tcolon unknown3 ^ ^ ^ ^	PMTPOPPP
Tcomma #02  chatter  chatter	KPPPPOVP
Tcomma #02  chatter ^ ^	LPPPPNVP
Tcomma #02  food() ^ ^	MOPPPRSP
Tcomma #02  food(-  food-)	NOPPPVNP
Tcomma #exact  chatter ^ ^	PPPPPMSQ
Tcomma #exact  food() comma food()	PPPPPTMP
Tcomma #exact  food(-  food-)	OOPPPYKO
Tcomma #exact  unknown3 ^ ^	OPPPPUMP
Tcomma #exact ^ ^ ^ ^	OPOPOMTR
Tcomma #unit  food() ^ ^	OOPPPTOP
Tcomma #unit  food(-  food-)	VOOPPNNP
Tcomma #unit ^ ^ ^ ^	OPOPPMTR
Tcomma #unit comma chatter  chatter	OOPPPNUO
Tcomma #w0  food()  #w0	XPPPPJNP
Tcomma #w0  food() comma food()	NOOPOXNP
Tcomma #w0  food(-  food-)	NPPPPUOO
Tcomma #w1  food()  #w1	VPPPPJPP
Tcomma #w1  food2 comma detail	OPPPUNNP
Tcomma #w2  chatter  food()	VPPPPKOP
Tcomma #w2  food(-  food-)	OPOPOUNP
Tcomma a  chatter  measure	MPPPPMWP
Tcomma a  detail(-  food-)	TPPPPMPP
Tcomma a  food() and a	JPPPPVPP
Tcomma asize  #w1 ^ ^	MPPPPMVP
Tcomma chatter  chatter  chatter	VOQOLPOO
Tcomma chatter  chatter  figure	NPRPPPPP
Tcomma chatter  chatter  food()	UPNPNPPP
Tcomma chatter  chatter  unknown1	MPTPPPPP
Tcomma chatter  detail  chatter	TOMPPPPP
Tcomma chatter  detail  food1	OPMPTPPP
Tcomma chatter  detail ^ ^	IPVPRPPP
Tcomma chatter  detail comma detail	MPNPUPPP
Tcomma chatter  detail with food()	LPVPNPPP
Tcomma chatter  food()  chatter	UPNPMPPP
Tcomma chatter  food() comma food()	JOUPRPPP
Tcomma chatter  food2 ^ ^	LPUPOPPP
Tcomma chatter  measure ^ ^	WPLPMPPP
Tcomma chatter with food() ^ ^	NPOPTPPP
Tcomma chatter(-  food-) comma food(-	PTNPOPPP
Tcomma detail  chatter comma detail	NPMPVPPP
Tcomma detail  detail ^ ^	PPUPLPPP
Tcomma detail  detail colon food(-	POLPUPPP
Tcomma detail  food()  #exact	PULPOPPP
Tcomma detail  food()  chatter	PQRPMPPP
Tcomma detail  food() ^ ^	OUPPLPPP
Tcomma detail  food() with food()	OOUPMPPP
Tcomma detail  food(-  food-)	WPKPOPPP
Tcomma detail  food2 ^ ^	RSMPNPPP
Tcomma detail ^ ^ ^ ^	MNSPTPPP
Tcomma detail and detail ^ ^	PPRPNPPP
Tcomma detail and detail() ^ ^	TONPOPPP
Tcomma detail colon #exact ^ ^	NOVPMPPP
Tcomma detail comma #exact  food()	PPUPLPPP
Tcomma detail comma #exact ^ ^	MNPPUPPP
Tcomma detail comma chatter  chatter	SPRPLPPP
Tcomma detail comma detail  chatter	PPOPRPPP
Tcomma detail comma detail ^ ^	PPTONPPP
Tcomma detail comma detail comma #exact	PPVPKPPP
Tcomma detail comma detail with food()	OPLPVPPP
Tcomma detail comma detail() comma detail	OPJPWPPP
Tcomma detail comma measure  food2	PPMPTPPP
Tcomma detail with chatter ^ ^	PPUPKPPP
Tcomma detail with food() comma food()	PPMPSPPP
Tcomma detail(-  detail--  food-)	PVLPOPPP
Tcomma detail(-  food-)  #exact	PXKPNPPP
Tcomma detail(-  food-)  #w1	PLUPPPPP
Tcomma detail(-  food-)  chatter	PGZPQPPP
Tcomma detail(-  food-) and food()	PKVPPPPP
Tcomma detail(-  food-) comma detail	PHVPRPPP
Tcomma detail(-  food-) comma detail(-	PVLPOPPP
Tcomma detail(-  food-) comma food(-	PYGPQPPP
Tcomma detail(-  food-) comma unknown3	PWKPNPPP
Tcomma detail(-  food-) with food()	RGXPOPPP
Tcomma detail(-  food--  food-)	PYMPLPPP
Tcomma energy  food() ^ ^	POPPPUMO
Tcomma energy  food(-  food-)	PPPPPULP
Tcomma food()  #exact comma #02	PULPPPPP
Tcomma food()  #exact comma aunit	PVKPPPPP
Tcomma food()  #exact comma detail(-	PWJPOPPP
Tcomma food()  #exact comma food()	PSNPOPPP
Tcomma food()  #exact comma food(-	PVMPNPPP
Tcomma food()  #unit ^ ^	OVMPOPPP
Tcomma food()  #unit comma #exact	PUMPOPPP
Tcomma food()  #unit comma food()	PXKPNPPP
Tcomma food()  #w1 ^ ^	PLUPOPPP
Tcomma food()  chatter  chatter	RPQOOPOP
Tcomma food()  chatter  food(-	VMNPPPPP
Tcomma food()  chatter ^ ^	NTQPMPPP
Tcomma food()  chatter with food()	NH_PKPPP
Tcomma food()  chatter with food(-	PMWPLPPP
Tcomma food()  detail ^ ^	OKTPRPPP
Tcomma food()  detail comma detail	PPKPVPPP
Tcomma food()  detail with detail(-	PMTPPPPP
Tcomma food()  detail with food()	PG]PMPPP
Tcomma food()  detail(-  food-)	OJWPPPPP
Tcomma food()  energy ^ ^	NVMPOPPP
Tcomma food()  food()  food()	SLTPNPPP
Tcomma food()  food() and food()	PLUPOPPP
Tcomma food()  measure comma food(-	OULPOPPP
Tcomma food()  unknown2  food()	VKPPPPPP
Tcomma food()  unknown3 ^ ^	SJSPPPPP
Tcomma food() and food()  food()	PLNPVPPP
Tcomma food() and food()  food1	PLUPOPPP
Tcomma food() and food() ^ ^	NVQPLPPP
Tcomma food() and food() comma detail	POKPWPPP
Tcomma food() and food() comma detail()	PNMPUPPP
Tcomma food() and food() with food()	PLXPMPPP
Tcomma food() colon food() and detail()	POOPSPPP
Tcomma food() comma #exact  food(-	PWKPNPPP
Tcomma food() comma #exact ^ ^	PJVPPPPP
Tcomma food() comma #unit  food()	PVLPNPPP
Tcomma food() comma aunit  food()	PTNPOPPP
Tcomma food() comma chatter  chatter	PMWPLPPP
Tcomma food() comma chatter(-  food-)	PUMPOPPP
Tcomma food() comma detail comma #exact	PLOPUPPP
Tcomma food() comma detail(-  food-)	PXKPMPPP
Tcomma food() comma detail(-  food--	PXJPNPPP
Tcomma food() comma food()  #unit	PTNPOPPP
Tcomma food() comma food() colon food()	PMPPSPPP
Tcomma food() comma food() comma detail(-	PULPOPPP
Tcomma food() comma food() comma food()	PNUPNPPP
Tcomma food() comma food() comma food(-	PTNPNPPP
Tcomma food() comma food() stop chatter	UKPPPPPP
Tcomma food() comma food(-  chatter--	OUNPNPPP
Tcomma food() comma food(-  food-)	OZLPMPPP
Tcomma food() comma food(-  food--	PVKPOPPP
Tcomma food() comma unknown3 ^ ^	PTMPPPPP
Tcomma food() with food() and food()	UJTPMPPP
Tcomma food() with food() comma food()	PNOPRPPP
Tcomma food() with food(-  food-)	NOSPQPPP
Tcomma food() with measure ^ ^	NWLPPPPP
Tcomma food(-  chatter--  food-)	PWMPMPPP
Tcomma food(-  food-)  #exact	P\\JPLPPP
Tcomma food(-  food-)  #unit	PYJPMPPP
Tcomma food(-  food-)  #w1	PJVPPPPP
Tcomma food(-  food-)  chatter	TEXPPPPP
Tcomma food(-  food-)  detail	PGWPSPPP
Tcomma food(-  food-)  energy	PUKPPPPP
Tcomma food(-  food-)  food()	SHUPPPPP
Tcomma food(-  food-) and food()	PFZPQPPP
Tcomma food(-  food-) comma detail	PJWPPPPP
Tcomma food(-  food-) comma detail(-	O_FPMPPP
Tcomma food(-  food-) comma food()	OZLPLPPP
Tcomma food(-  food-) comma food(-	P\`DPMPPP
Tcomma food(-  food-) with a	OIXPPPPP
Tcomma food(-  food-) with food()	PHYPPPPP
Tcomma food(-  food-) with food2	PIQPVPPP
Tcomma food(-  food-) with measure	PVJPPPPP
Tcomma food(-  food--  food-)	OZMOLOOO
Tcomma food(- and food-) ^ ^	PMTPPPPP
Tcomma food(- and food-) comma food()	PVLPNPPP
Tcomma food1  chatter  food()	UOOPNPPP
Tcomma food2  #exact comma a	PULPPPPP
Tcomma food2  food()  food()	TOLPQPPP
Tcomma food2 ^ ^ ^ ^	MNRPSPPP
Tcomma food2 and food() ^ ^	OOUPMPPP
Tcomma food3  food3  chatter	OONPUPPP
Tcomma food3 ^ ^ ^ ^	NNPPUPPP
Tcomma food3 comma #exact ^ ^	OOMPUPPP
Tcomma measure  chatter  chatter	TPOPPPNP
Tcomma measure  chatter comma chatter	NPMPPPVP
Tcomma measure  food() ^ ^	QMMPOYNN
Tcomma measure  food() comma food(-	OPLPOVOP
Tcomma measure  food(-  food-)	POMPNXOO
Tcomma measure  food2 ^ ^	MPPPUOOP
Tcomma measure  measure ^ ^	LPOPPNOY
Tcomma measure comma #exact ^ ^	OPQPTOMP
Tcomma unknown1  chatter  chatter	WPPPJPPP
Tcomma unknown1  chatter  detail	LPPPUPPP
Tcomma unknown2  chatter  chatter	TPNPPPPP
Tcomma unknown2  detail ^ ^	JPWPPPPP
Tcomma unknown2  unknown1 ^ ^	VPKPPPPP
Tcomma unknown2  unknown2 ^ ^	JPVPPPPP
Tcomma unknown2  unknown3 ^ ^	VPKPOPPP
Tcomma unknown2 ^ ^ ^ ^	MOUPOPPP
Tcomma unknown2 and chatter  detail	MPTPPPPP
Tcomma unknown2 with food() and food()	UPMPOPPP
Tcomma unknown3  #exact ^ ^	MSPPPPPP
Tcomma unknown3  chatter  food()	VMNPOPPP
Tcomma unknown3 comma detail(-  food--	NUNPOPPP
Tcomma unknown3 comma food(-  food-)	NWMPOPPP
Tcomma unknown3 comma food(-  food--	NUOPOPPP
Tline #02 stop food()  #exact	VOPPOMOP
Tline detail  food() ^ ^	OWNPMPPP
Tline detail(-  food--  food-)	PVMPOPPP
Tline food()  food() ^ ^	PRLPSPPP
Tline food() ^ ^ ^ ^	NTQPNPPP
Tline food() line food(-  food-)	PUMPOPPP
Tline food(-  food-)  #exact	PULPOPPP
Tline food(-  food-) line food(-	PUNPOPPP
Tline measure  food() ^ ^	NOOPPVNP
Tline measure colon food(-  food-)	UPPPPMOP
Tline unknown3 ^ ^ ^ ^	LUPPPPPP
Tstop #w0  detail  a	OPPPPUMP
Tstop #w1  chatter ^ ^	LPPPPNWP
Tstop a  chatter  food()	LPPPPUOP
Tstop detail(-  food-)  #exact	PVOPLPPP
Tstop detail(-  food-)  chatter	OVOPNOPP
Tstop detail(-  food-) ^ ^	SSKPOPPP
Tstop energy ^ ^ ^ ^	PPPPPPMT
Tstop food()  food() and a	MWNPOPPP
Tstop food() ^ ^ ^ ^	NUKPRPPP
Tstop food() comma food() comma food()	OMUPPPPP
Tstop food() stop detail(-  food-)	PULPOPPP
Tstop food() stop food() stop food(-	OTOPNPPP
Tstop food() stop food(-  food-)	PUNPOPPP
Tstop food(-  food-)  #exact	PWNPMPPP
Tstop food(-  food-) ^ ^	OUKPQPPP
Tstop food(-  food-) comma detail(-	PIWPPPPP
Tstop food(-  food-) stop food(-	PUMPOPPP
Twith #02  food() ^ ^	OPPPPRPP
Twith #unit ^ ^ ^ ^	VPPPPQLN
Twith #w0  food() ^ ^	OOOPPUOP
Twith a  detail  food(-	TPPPPLPP
Twith a  food()  food1	WPPPOIPP
Twith a  food()  unknown2	VPPPPJPP
Twith a  food() ^ ^	IPOPTUPP
Twith a  food() and food()	KPPPOVPP
Twith a  food() comma food()	LPPPOVPP
Twith a  food() with chatter	VPPPPKPP
Twith a  food() with food(-	KPPPPUPP
Twith a  food2  food()	YPPPPHPP
Twith a  food3  food()	KPPPLYPP
Twith a  unknown1  food()	UPPPPKPP
Twith a  unknown2 ^ ^	VPPPPKPP
Twith aunit  a  food()	SPPPPNPP
Twith aunit  chatter  detail	LPPPPUPP
Twith aunit  food() and a	JPPPPWPP
Twith aunit  food(-  food-)	LOPPPWOP
Twith aunit  unknown1 ^ ^	UPPPPLPP
Twith aunit ^ ^ ^ ^	SPPPSMOP
Twith chatter  chatter ^ ^	XOMPMPPP
Twith chatter  food() ^ ^	KPRPSPPP
Twith chatter ^ ^ ^ ^	VNROMPOO
Twith chatter with food() ^ ^	MPNPUPPP
Twith chatter() ^ ^ ^ ^	OVNPOPOP
Twith detail  detail  food()	PPLPTPPP
Twith detail  food()  food()	NK[PMPPP
Twith detail  food() and a	LZLPOPPP
Twith detail  food() and food()	OK[PLPPP
Twith detail  food() comma food()	NKZPNPPP
Twith detail  food() comma measure	OPMPUPPP
Twith detail  food(-  food-)	VNOPNPPP
Twith detail  food2 and detail	NPPPSPPP
Twith detail(-  food-)  food()	PG\\POPPP
Twith detail(-  food-) and detail	PTNPOPPP
Twith detail(-  food-) and food(-	P[FPPPPP
Twith detail(-  food-) comma #exact	PLNPVPPP
Twith detail(-  food-) comma chatter	PXJPOPPP
Twith detail(-  food-) comma detail	POLPUPPP
Twith detail(-  food-) comma food()	PLXPNOPP
Twith detail(-  food-) with food()	PNNPTPPP
Twith detail(-  food--  food-)	PVLPOPPP
Twith food()  #exact ^ ^	PJWPOPPP
Twith food()  chatter  chatter	NXKPQOPP
Twith food()  chatter  food()	OTNPOPPP
Twith food()  chatter  food(-	QPKPUPPP
Twith food()  chatter  unknown1	URKPOPPP
Twith food()  chatter(-  food-)	PULPPPPP
Twith food()  detail  food()	ONTPOPPP
Twith food()  food()  food()	NE\`OPOPO
Twith food()  food()  food(-	PJWPOPPP
Twith food()  food()  food3	PLUPOPPP
Twith food()  food()  unknown1	PLWPNPPP
Twith food()  food() ^ ^	LWLPRPPP
Twith food()  food() and a	PULPPPPP
Twith food()  food() and aunit	PWJPPPPP
Twith food()  food() and detail	PTMPPPPP
Twith food()  food() and food()	OJYPOPPP
Twith food()  food() comma #exact	PIPPWPPP
Twith food()  food() with unknown3	PVJPPPPP
Twith food()  food1 ^ ^	XJPPNPPP
Twith food()  measure ^ ^	TRLPOPPP
Twith food()  unknown2 ^ ^	XNKPOPPP
Twith food()  unknown2 with chatter	TNOPPPPP
Twith food() and #02  food()	OXJPOPPP
Twith food() and a  food()	OVMPNPPP
Twith food() and a  food(-	PXJPOPPP
Twith food() and aunit  food(-	PULPOPPP
Twith food() and chatter  chatter	VOLPOPPP
Twith food() and chatter(-  food--	PTLPPPPP
Twith food() and food()  chatter	QKVPOPPP
Twith food() and food()  detail	PGZPOPPP
Twith food() and food()  food1	PLUPOPPP
Twith food() and food() ^ ^	OVOPMPPP
Twith food() and food() comma #01	PJVPPPPP
Twith food() and food() comma #02	PMSPPPPP
Twith food() and food() comma #exact	PGXPRPPP
Twith food() and food() comma #unit	PKUPPPPP
Twith food() and food() comma chatter	OLUPQPPP
Twith food() and food() comma detail	POLPUPPP
Twith food() and food() comma food()	OIZPOPPP
Twith food() and food() with a	PMTPPPPP
Twith food() and food() with chatter	OJXPOPPP
Twith food() and food() with food()	PIUPRPPP
Twith food() and food(-  food-)	OWNPMPPP
Twith food() and food2 ^ ^	UJPPPPPP
Twith food() and food3 ^ ^	YGQPOPPP
Twith food() and measure() ^ ^	PVJPPPPP
Twith food() and unknown3 ^ ^	UMNPPPPP
Twith food() comma #exact ^ ^	PKIP\\PPP
Twith food() comma #unit ^ ^	PMVPMPPP
Twith food() comma chatter  chatter	PSKOTOPP
Twith food() comma detail ^ ^	OLKPZPPP
Twith food() comma food() ^ ^	PPMPSPPP
Twith food() comma food() and detail(-	PNUPMPPP
Twith food() comma food() and food()	OK^OKOPP
Twith food() comma food() comma food()	PMTPPPPP
Twith food() comma unknown1  food()	PTJPSPPP
Twith food() comma unknown3 and food()	PKUPOPPP
Twith food() line a  food()	OSLPRPPP
Twith food() with chatter ^ ^	NPSPOPPP
Twith food() with food() ^ ^	PQJPVPPP
Twith food() with food() and food(-	PKRPSPPP
Twith food() with food(-  food-)	PULPOPPP
Twith food() with measure ^ ^	PSNPPPPP
Twith food(-  food-)  #exact	PTOPMPPP
Twith food(-  food-)  detail	PJYPNPPP
Twith food(-  food-)  food()	PE[PPPPP
Twith food(-  food-) and #unit	PWKPPPPP
Twith food(-  food-) and a	OXKPOPPP
Twith food(-  food-) and detail	PLWPOPPP
Twith food(-  food-) and detail(-	PUMPNPPP
Twith food(-  food-) and food()	POVPMPPP
Twith food(-  food-) and food(-	PUNPNPPP
Twith food(-  food-) comma #exact	PIOPXPPP
Twith food(-  food-) comma detail	PJRPUPPP
Twith food(-  food-) comma food()	PE]PPPPP
Twith food(-  food-) with chatter	PTQPLPPP
Twith food(-  food-) with food()	RKQPRPPP
Twith food(-  food-) with measure	PTMPPPPP
Twith food(-  food--  food-)	PUMPOPPP
Twith food(-  food-- and food-)	TKRPPPPP
Twith food-)  #exact ^ ^	PMPPTPPP
Twith food-)  #exact comma food(-	PPMPSPPP
Twith food-)  detail ^ ^	PSSPJPPP
Twith food-) and food() ^ ^	PVRPIPPP
Twith food-) comma food(-  food-)	PPKPUPPP
Twith food-) with aunit  food()	OPVPKPPP
Twith food--  food-) comma food()	PMNPWOPP
Twith food--  food-- and detail--	PUOPLPPP
Twith food2  chatter  chatter	QTKPPPPP
Twith food2  food()  food()	QMWPMPPP
Twith food2  food() ^ ^	IQYPNPPP
Twith food2 comma food() comma food()	OOSPOPPP
Twith food2 with chatter  food()	PPUPLPPP
Twith food3  food() ^ ^	MYKPPPPP
Twith food3  unknown2 ^ ^	TOMPPPPP
Twith food3 and food(-  food-)	OKXPOPPP
Twith food3 comma food(-  food-)	NNUPOPPP
Twith measure  food()  food()	MOVPPNOP
Twith measure  food() ^ ^	LOSPOVOO
Twith measure  food() comma detail	OPNPTOPP
Twith measure ^ ^ ^ ^	ZONONOMO
Twith measure and detail colon detail	PPMPUOPP
Twith unknown1  chatter  food()	MPPPTPPP
Twith unknown1 ^ ^ ^ ^	UNPPOPPP
Twith unknown2 ^ ^ ^ ^	TONPQPOP
Twith unknown3  food() ^ ^	KUQPPPPP
Twith unknown3 and chatter  chatter	TOOPPPPP
Twith unknown3 and detail  food()	NNUPPPPP
Twith unknown3 and food() ^ ^	LPUPOPPP
U #0.02  banana	MOPPPUPP
U #0.02  star	WNPPNOOP
U #0/00  avocado	PPOPPSOP
U #0/00 ^ ^	NOOONOUS
U #01  boiled	PPPPPUKP
U #01  chicken	NPPPPUMP
U #01  cob	PPPPPKUP
U #01  donne	KPPPPOVP
U #01  go	OPPPPULP
U #01  nest	PPPPPKUP
U #01  olive	PPPPPLTP
U #01  patty	PPPPPLTP
U #01  roll	OPPPPIXP
U #01  roti	PPPPPTLP
U #01  st	ZPPPPFPP
U #01  tortilla	PPPPPUKP
U #01 with morning	UPPPPNMP
U #02  #03	SPPPPLRP
U #02  after	LPPPPTQP
U #02  banana	TPPPPKQP
U #02  boiled	NPPPPTOP
U #02  buckeye	MOPPPSPP
U #02  butter	PPPPPTMP
U #02  chapati	PPPPPWJP
U #02  cheese	OXPPPIPP
U #02  chutney	PPPPPLTP
U #02  crab	PPPPPUKP
U #02  egg	LXPPPNOP
U #02  euro	XPPPPLLP
U #02  figure	MPPPOPUP
U #02  for	WPPPOMMP
U #02  fried	NPPPPUMP
U #02  good	JPPPPVPP
U #02  his	LPPPPTPP
U #02  hrs	TPPPPNNP
U #02  ingredient	PXPPPIPP
U #02  kueh	OPPPPULP
U #02  load	SPPPPMPP
U #02  milk	PSPPPKSP
U #02  more	UOPPPJRP
U #02  nd	[PPPPGOP
U #02  no	PPPPPMSP
U #02  nut	RPPPTKOP
U #02  pav	PPPPPVKP
U #02  puri	PPPPPUKP
U #02  rasher	PPPPPJWP
U #02  rd	UPPPPKPP
U #02  roll	PPPPPJVP
U #02  roti	OPPPOWJP
U #02  rotli	PPPPOULP
U #02  salmon	LPPPOWOP
U #02  sausage	NPPPPVMP
U #02  seed	PPPPPLUP
U #02  set	SPPPPMPP
U #02  spicy	PPPPVRHP
U #02  star	UPPPPNMP
U #02  stop	VPPPPMMP
U #02  sweet	OPPPOLUP
U #02  th	WPPPPJOP
U #02  tuna	MPPPPTPP
U #02  ula	LPPPPRSP
U #02  white	LPPPPUOP
U #02 colon #04	TPPPPMOP
U #03  dpo	VPPPPNMP
U #03  gum	PWPPPIPP
U #03  hrs	VPPPPOKP
U #03  ritz	NPPPPRPP
U #03  th	SRPPPJPP
U #03  us	TOPPPMPP
U #03 colon #04	TOPPPNOP
U #04  bean	NVPPPLPP
U #04  cha	KSPPSOOP
U #04  degree	UNPPPMPP
U #04  grain	MVPPPMPP
U #04  h	VOPPPLOP
U #04  length	VNPPPLPP
U #04  pringle	NPPPPSPP
U #04  sugar	MPVPNPOP
U #04  tea	MWPPPLPP
U #04  wholemeal	MQPPUOOP
U #05  degree	HUVPOOOP
U #05  ish	LOOPPOTS
U #05  kcl	IPPPPPSS
U #05  rice	NPPPNPTP
U #exact  #02	PPPPPMTP
U #exact  chicken	OPPPPUMP
U #exact  cooked	LPPPPORS
U #exact  down	WPPPPMMP
U #exact  dry	MPPPOMWP
U #exact  each	OPPPPIXP
U #exact  fibre	TPPPPNNP
U #exact  hummus	PPPPPTLP
U #exact  mari	OPPPPTMP
U #exact  protein	]PPPUIFP
U #exact  raw	KPPPPSTO
U #exact  serving	LPPPPUPP
U #exact  sugar	WPPPRKLP
U #exact  thi	TPPPPLPP
U #exact  total	OPPPPPLU
U #exact  tuna	SPPPPJSP
U #exact  watermelon	LPPPPTPP
U #unit  #01	PPPPOLUP
U #unit  #03	SRPPPKPP
U #unit  #exactg	POPPPMVP
U #unit  altogether	NPPPPONV
U #unit  brown	PPOPPWKP
U #unit  chicken	PSPPPSKP
U #unit  chocolate	PPPPPULP
U #unit  combo	POPPUPMP
U #unit  corn	OPPPPWJP
U #unit  egg	PPPPPVKP
U #unit  extra	PPTPPPMP
U #unit  iced	PSUPPJNP
U #unit  milk	PPPPPTMP
U #unit  no	PPSPPJTP
U #unit  red	PPPPPULP
U #unit  rice	PPPPPWJP
U #unit  salmon	OPPPPULP
U #unit  sea	PXPPPHQP
U #unit  yogurt	PPPPPLTP
U #unit  \u4eba	VPPPPPJP
U #unit ^ ^	POPONNQS
U #w0  at	OPPPOPUO
U #w0  avocado	OPPPOUMP
U #w0  bagel	NPPPPSPP
U #w0  banana	NPOPPWMP
U #w0  bill	ONPPPTPO
U #w0  cucumber	PPPPPKVP
U #w0  egg	NPMPPVOP
U #w0  filter	PUPPPKPP
U #w0  friend	PPPPOONT
U #w0  full	RSPPPKPP
U #w0  it	MPOPPPVO
U #w0  lemonade	VPNPPMPP
U #w0  masak	PPPPUNMP
U #w0  milk	VPNPPNOP
U #w0  past	UPPPPLPP
U #w0  price	VPOPPPKP
U #w0  rice	NQ[PONJO
U #w0  romaine	NPPPPNTP
U #w0  strength	PUSPPKMP
U #w0  time	VPPPPLNP
U #w0  were	VPOPONNP
U #w0 comma #exactg	PPPPOPSN
U #w1  at	LPPPPPTP
U #w1  energy	KPPPUMSP
U #w1  more	VPPPPKPP
U #w2  at	NOPPOPTP
U #w2  cheese	OWPPPJPP
U #w2  cloud	MOPPPTPP
U #w2  colour	OVPPPKPP
U #w2  egg	MVPPOPOP
U #w2  energy	MNPPPMPY
U #w2  fresh	OXPPPIPP
U #w2  god	PTPPPLPP
U #w2  milk	PWPPOKOP
U #w2  pea	YPPPPGPP
U #w2  rassa	OOPPUONP
U #w2  \u5206	PPWPMNOP
U #w2 comma no	TPPPPOLP
U #w3  #w4	WOPPMNOP
U #w3  at	TPPPPNNP
U #w3  past	UPPPONOP
U #w3  saltine	MPPPPTOP
U #w3  vegetable	PTPPRLOP
U a  after	LPPPPPTP
U a  alien	KPPPUPPP
U a  bad	RPPPPNPP
U a  banana	KPPPPUPP
U a  burrito	TPPPPLPP
U a  cappuccino	KPPPPUPP
U a  chocolate	WPPPPIPP
U a  cinnamon	SPPPPMPP
U a  deep	KPPPPUPP
U a  egg	KPPPPVPP
U a  fluffy	JPPPPVPP
U a  go	MPPPSPOP
U a  good	SPPPPMPP
U a  hard	VPPPPJPP
U a  kitkat	LPPPPTPP
U a  lentil	NPPPPRPP
U a  light	VPPPPKOP
U a  lindor	MPPPPSPP
U a  margarita	LPPPPTPP
U a  medjool	LPPPPTPP
U a  mini	MPPPPUNP
U a  muffin	UPPPPKPP
U a  normal	MPPPPPTP
U a  olive	SPPPPMPP
U a  orange	KPPPPUPP
U a  pickle	SPPPPMPP
U a  poke	UPPPPLPP
U a  quesadilla	SPPPPMPP
U a  quick	UPPPPKPP
U a  raspberry	VPPPPJPP
U a  real	SPPPPMPP
U a  samosa	LPPPPUPP
U a  single	HPPPPYPP
U a  sizzling	LPPPPTPP
U a  snack	UPPPPLPP
U a  steaming	KPPPPUPP
U a  stroopwafel	KPPPPUPP
U a  towering	KPPPPUPP
U a  trifle	YPPPPGPP
U a  turkey	UPPPPLOP
U a  warm	JPPPPVPP
U a  yogurt	JPPPPVPP
U asize  treat	SPPPPMPP
U aunit  cake	YPPPPHPP
U aunit  vegetable	RSPPPKPP
U aunit  worm	SPPPPMPP
U aunit ^ ^	POOPPNRS
U chatter  #05	UNPPNPPP
U chatter  #exactg	XNOOLPPP
U chatter  #exactml	HPSPVPPP
U chatter  #unitcup	SNPPOPPP
U chatter  a	VMPPNPPP
U chatter  baby	WKOPPPPP
U chatter  bagel	LUPPPPPP
U chatter  bar	KRPPTPPP
U chatter  benne	MSPPPPPP
U chatter  bowl	VJPPPPPP
U chatter  butter	MWPPMPPP
U chatter  cheese	KRRPQPPP
U chatter  chili	MMVPPPPP
U chatter  cig	JVPPPPPP
U chatter  cooked	WLOPMPPP
U chatter  creme	LUPPPPPP
U chatter  curry	MTPPPPPP
U chatter  dinner	RSPPKPPP
U chatter  dulce	KUPPPPPP
U chatter  energy	RKPPSPPP
U chatter  fat	IPOUSPPP
U chatter  figure	VNOPNPPP
U chatter  fryer	MTPPOPPP
U chatter  iced	KUPPPPPP
U chatter  island	JVPPPPPP
U chatter  isnt	IWPPPPPP
U chatter  lowsugar	OPTPMPPP
U chatter  masala	LSPPQPPP
U chatter  melissa	LPPPTPPP
U chatter  mom	LPTPQPPP
U chatter  muffin	IUPPRPPP
U chatter  nonfat	KRPPTPPP
U chatter  oat	PPRNPPPP
U chatter  origin	JSPPSPPP
U chatter  pizza	KUPPPPPP
U chatter  plate	LSPPRPPP
U chatter  pot	JSPPSPPP
U chatter  prep	VPPPKPPP
U chatter  president	HXPPPPPP
U chatter  rava	LTPPPPPP
U chatter  ring	LTPPPPPP
U chatter  roll	HTPPUPPP
U chatter  roti	KUPPPPPP
U chatter  smoked	MSPPPPPP
U chatter  special	ITPPSPPP
U chatter  style	NPUPMPPP
U chatter  suam	MTPPOPPP
U chatter  tea	SLPPQPPP
U chatter  thali	LTPPPPPP
U chatter  to	MUPPNPPP
U chatter  tortellini	LPPPTPPP
U chatter  town	HXPPPPPP
U chatter  trimming	LPVPNPPP
U chatter  wall	LPPPTPPP
U chatter  wrap	LSPPQPPP
U chatter and tomato	MPPPTPPP
U chatter comma #exactg	JSPPTPPP
U chatter with chocolate	UPPPLPPP
U chatter()  lunch	RNPPPPPP
U chatter(-  bar	MWPPLPPP
U chatter(-  box	VLOPOPPP
U chatter(-  con	PVPPKPPP
U chatter(-  fashioned	SLPPRPPP
U chatter(-  latte	PNTPNPPP
U chatter(-  lunch	XJOPOPPP
U chatter(-  popcorn	SKPPRPPP
U chatter(-  prep	TLPPPPPP
U chatter(-  roll	MWKPRPPP
U detail  #01	LOQPTPPP
U detail  #04	WIPPOPPP
U detail  #exactg	SG]PKPPP
U detail  #unitcup	MPTPOPPP
U detail  a	WKPPPPPP
U detail  about	ROOPPPPP
U detail  almond	JVQPOPPP
U detail  at	OMTPRPPP
U detail  bagel	LQSPPPPP
U detail  banana	PMSPQPPP
U detail  battery	UKPPPPPP
U detail  bean	SMNPRPPP
U detail  beef	NTJPTPPP
U detail  boiled	IUSPOPPP
U detail  bread	RRMPPPPP
U detail  buffet	KUPPPPPP
U detail  bun	JNYPOPPP
U detail  by	RPOPOPPP
U detail  cabbage	MTNPQPPP
U detail  candle	TLPPPPPP
U detail  cappuccino	UKPPQPPP
U detail  caramel	OPLPUPPP
U detail  cauliflower	MKRPUPPP
U detail  chapati	WIPPPPPP
U detail  cheddar	JTOPRPPP
U detail  cheese	KSUPMPPP
U detail  chicken	RQJPUPPP
U detail  coconut	LQOPTPPP
U detail  corn	NSRPMPPP
U detail  daikon	PTOPMPPP
U detail  dinner	ULPPOPPP
U detail  double	OOMPUPPP
U detail  edamame	LTPPPPPP
U detail  energy	UKPPPPPP
U detail  fig	LTPPPPPP
U detail  figure	XONPKPPP
U detail  fresh	YGPPPPPP
U detail  from	[ONPIPPP
U detail  gazpacho	TLPPPPPP
U detail  grilled	TMPPPPPP
U detail  ground	LTOPPPPP
U detail  guacamole	ULPPPPPP
U detail  gum	JVPPPPPP
U detail  herring	WLNPOPPP
U detail  hot	MNSPRPPP
U detail  ice	OOUPNPPP
U detail  idli	WJPPPPPP
U detail  into	VPMPNPPP
U detail  jambalaya	TLPPPPPP
U detail  juice	KQUPNPPP
U detail  large	NPRTMPPP
U detail  lemon	MTOOQPPP
U detail  lunch	UMOPOPPP
U detail  margarita	VLPPMPPP
U detail  meat	SJOPTPPP
U detail  milk	MQQPQPPP
U detail  mozzarella	OTMPPPPP
U detail  mushroom	KUPPQPPP
U detail  nothing	MNUPPPPP
U detail  nugget	ORLPSPPP
U detail  oat	KXMPQPPP
U detail  oatmeal	LTOPRPPP
U detail  off	WKOPOPPP
U detail  onion	OVKPPPPP
U detail  out	VOMPOPPP
U detail  plum	NSSPMPPP
U detail  popcorn	MMUPQPPP
U detail  pork	MPPPTPPP
U detail  potato	WHPPQPPP
U detail  pretzel	MSPPQPPP
U detail  protein	JTRPOPPP
U detail  raisin	JXNPPPPP
U detail  range	LTPPPPPP
U detail  raspberry	POKPWPPP
U detail  red	MUOPPPPP
U detail  rice	QULPOPPP
U detail  roasted	LRSPPPPP
U detail  romcom	VKPPPPPP
U detail  salad	LRNPSPPP
U detail  salmon	QMOPSPPP
U detail  sambar	TMOPOPPP
U detail  sandwich	PMKPXPPP
U detail  sausage	TLOPPPPP
U detail  scallop	MTPPPPPP
U detail  shell	LTPPPPPP
U detail  shot	ORSPLPPP
U detail  shrimp	MUPPNPPP
U detail  snapple	PTOPMPPP
U detail  squash	PUKPPPPP
U detail  stall	KUPPPPPP
U detail  strawberry	LRMPUPPP
U detail  sugar	SMRPOPPP
U detail  sweet	PUPPLPPP
U detail  taco	KVRPNPPP
U detail  tea	MYNPLPPP
U detail  through	UOMPPPPP
U detail  toast	KXNPPPPP
U detail  tomato	KUQPOPPP
U detail  up	YLLPOPPP
U detail  water	ISSPRPPP
U detail  watermelon	TKRPOPPP
U detail  weight	KOXPOPPP
U detail  wholemeal	UONPOPPP
U detail  without	OOTPOPPP
U detail  wrap	PONPSPPP
U detail  zero	OPLPUPPP
U detail  \u6d77\u5e26\u4e1d	NVNPNPPP
U detail  \u83dc	OUMPOPPP
U detail  \u8c46\u6d46	NVLPPPPP
U detail  \u9505\u8d34	KUPPPPPP
U detail comma caramel	SMPPPPPP
U detail with #exactg	TPMPPPPP
U detail with #exactml	TPLPPPPP
U detail with #unittablespoon	VPMPMPPP
U detail with aunithandful	NPVPLPPP
U detail with egg	UPNPNPPP
U detail with extra	KPUQOPPP
U detail with soy	UPMPOPPP
U detail with syrup	SPNPNPPP
U detail()  cherry	JVPPPPPP
U detail()  for	PNPPRPPP
U detail()  iced	KUQPOPPP
U detail() ^ ^	PSMOTPOO
U detail() comma juicy	QOPPPPPP
U detail(-  bread	QLTPPPPP
U detail(-  chicken	SIOPVPPP
U detail(-  chutney	PLVPNPPP
U detail(-  date	PLPPTPPP
U detail(-  dinner	VJPPPPPP
U detail(-  espresso	PLTPPPPP
U detail(-  leicester	PLUPOPPP
U detail(-  milo	PUPPLPPP
U detail(-  noodle	THORSPPP
U detail(-  oat	QJOPWPPP
U detail(-  onion	PNSQNPPP
U detail(-  pepper	MUQPLPPP
U detail(-  red	PKUPPPPP
U detail(-  rice	ORTPMOPP
U detail(-  salad	OMSPQPPP
U detail(-  salmon	RTIPQPPP
U detail(-  stack	SMPPPPPP
U detail(-  syrup	PQTPLPPP
U detail(-  toast	PRTPKPPP
U detail(-  wine	OUOPNPPP
U detail(-  yogurt	OPNPTPPP
U detail(- and sour	LWQPMPPP
U detail--  bean	PPTPMPPP
U energy  #exactg	NOPPPMPW
U energy  apple	PPPPONTP
U energy  at	QPPPPMOS
U energy  breakfast	OOPPPMPV
U energy  browny	PPPPUOKP
U energy  burned	UPPPPLPO
U energy  chicken	OOPPOUPN
U energy  for	NPPPPNRR
U energy  left	WPPPPNPK
U energy  lunch	NPPPPNPU
U energy  per	PPPPPPOS
U energy  ready	OPPPPVNM
U energy  snack	PPPPPLPU
U energy  worth	OPPPPWPK
U energy  yogurt	OPPPPUPL
U energy ^ ^	OOOPONRT
U energy with label	PPPPOPMT
U figure  am	VKPPOPPP
U figure  day	HSPPVPPP
U figure  figure	ULPPPPPP
U figure  hour	LUPPOPPP
U figure  inch	IUPPRPPP
U figure  layer	FXPPRPPP
U figure  min	TQPPMPOP
U figure  minute	JTPPSPPP
U figure  pm	YKPPNOPP
U figure  step	TMPPOPPP
U food()  #01	KXPPMPPP
U food()  #02	JWOPPPPP
U food()  #03	IXOPPPPP
U food()  #04	LTMPSPPP
U food()  #exactg	KURPPOOP
U food()  #exactoz	NMRPSPPP
U food()  #unitbottle	PIOPXPPP
U food()  #unitbowl	OTNPPPPP
U food()  #unitcan	PPUPLPPP
U food()  #unitglass	NTOPOPPP
U food()  #unititem	KZMPOPPP
U food()  #unitpiece	NRKPUPPP
U food()  #unitplate	LMSPTPPP
U food()  #unittablespoon	OVNPMPPP
U food()  #unitteaspoon	OZMPJPPP
U food()  #w0half	LTPPQPPP
U food()  #w1	NMTPQPPP
U food()  #x2	KSOPTPPP
U food()  9%	PNTPNPPP
U food()  after	NTMPRPPP
U food()  aioli	PVMPNPPP
U food()  aka	PMPPSPPP
U food()  almond	NPLQVPPP
U food()  also	JVPPPPPP
U food()  are	TLPPPPPP
U food()  as	IURPPPPP
U food()  at	NQMOVPPP
U food()  avocado	NWOPLPPP
U food()  bacon	TRPPKPPP
U food()  bagel	PLNPVPPP
U food()  baguette	OLOPVPPP
U food()  balsamic	PUOPLPPP
U food()  barked	SMPPPPPP
U food()  barley	LQTPOPPP
U food()  base	KNVPPPPP
U food()  bc	KSPRPPPP
U food()  bean	SVLPLPPP
U food()  before	IWPPOPPP
U food()  between	NLUPRPPP
U food()  black	PVNPLPPP
U food()  blackberry	PTNPNPPP
U food()  boiled	PWNPKPPP
U food()  box	SJPPTPPP
U food()  brioch	RKOPUPPP
U food()  broccoli	OROPPPPP
U food()  brought	UKPPPPPP
U food()  browny	QNLPTPPP
U food()  bun	OKQPVPPP
U food()  burger	PJNPXPPP
U food()  butter	USLPLPPP
U food()  cardigan	UKPPPPPP
U food()  carrot	OTQPLPPP
U food()  cart	ULOPPPPP
U food()  chart	TLPPPPPP
U food()  cheddar	NOUPNPPP
U food()  cheesecake	SLLPUPPP
U food()  chicken	NLSPTPPP
U food()  chili	PRTPKPPP
U food()  club	PLPPTPPP
U food()  coated	NLSPSPPP
U food()  cocoa	PLWPMPPP
U food()  cold	TLQPPPPP
U food()  combo	KUPPPPPP
U food()  cooked	SKPPQPPP
U food()  counter	VJPPPPPP
U food()  cranberry	PMWPMPPP
U food()  cream	RLQPQPPP
U food()  crumble	TJMPUPPP
U food()  cucumber	OVNPMPPP
U food()  cup	NRMPRPPP
U food()  curry	LSLPTPPP
U food()  daikon	PRSPLPPP
U food()  dal	MNUPOPPP
U food()  day	RNQPPPPP
U food()  edamame	RQSPIPPP
U food()  egg	PNTPOPPP
U food()  feta	OMOPVPPP
U food()  fig	PUNPLPPP
U food()  filled	JVOPRPPP
U food()  fish	ORLPSPPP
U food()  fishcake	SJPPSPPP
U food()  flatmate	UKPPPPPP
U food()  flavored	MN\\PJPPP
U food()  flecked	SMPPPPPP
U food()  freezing	TLPPPPPP
U food()  french	UKPPPPPP
U food()  full	JVPPPPPP
U food()  garlic	OVMPNPPP
U food()  gelato	NROPPPPP
U food()  girl	UKPPPPPP
U food()  glazed	ONMPUPPP
U food()  gomen	PVQPHPPP
U food()  granola	RQRPKPPP
U food()  grape	PTQPKPPP
U food()  gravy	OWOPLPPP
U food()  had	MWOPOPPP
U food()  hair	ULPPPPPP
U food()  ham	OJWPPPPP
U food()  home	MUPPOPPP
U food()  honey	PVMPMPPP
U food()  hummus	PYLPKPPP
U food()  iced	MMLRYPPP
U food()  inside	NNORTPPP
U food()  is	QOPPQPPP
U food()  jam	RTLPNPPP
U food()  junction	TPPPLPPP
U food()  kale	PUNPMPPP
U food()  kimbap	WIPPPPPP
U food()  kimchi	PVMPMPPP
U food()  kiwi	MVOPNPPP
U food()  la	UKPPPPPP
U food()  lane	WNOPMPPP
U food()  late	MTRPMPPP
U food()  lettuce	NSUPKPPP
U food()  level	ULSPLPPP
U food()  like	MVMPPPPP
U food()  makeup	TLPPPPPP
U food()  meal	OSRPKPPP
U food()  mein	XHPPPPPP
U food()  milk	QORPNPPP
U food()  mini	ONMPVPPP
U food()  mode	UNNPPPPP
U food()  moong	NRPPPPPP
U food()  mushroom	OOTPMPPP
U food()  mustard	PTNPNPPP
U food()  nasi	PLMPWPPP
U food()  needed	UKPPPPPP
U food()  new	NXNPLPPP
U food()  night	YHPPOPPP
U food()  no	KQOUPPPP
U food()  oatmeal	PKNPWPPP
U food()  off	HXPPPPPP
U food()  olive	RWPPHPPP
U food()  onion	PTPPLPPP
U food()  only	KPTPQPPP
U food()  oolong	OVKPPPPP
U food()  orange	PSQPLPPP
U food()  ordered	TLPPPPPP
U food()  packet	IRRSPPPP
U food()  pad	LUPPPPPP
U food()  panini	POMPUPPP
U food()  parsnip	PSOPNPPP
U food()  pasta	PKMPXPPP
U food()  pea	PWMPLPPP
U food()  pear	NQMPUPPP
U food()  pecan	PRRPLPPP
U food()  pepper	OMVPNPPP
U food()  pesto	MPNPTPPP
U food()  picking	ULPPPPPP
U food()  pickle	PTMPOPPP
U food()  pickled	PUQPKPPP
U food()  pineapple	PPUPLPPP
U food()  pistachio	PSSPKPPP
U food()  pizza	RKOPTPPP
U food()  point	VMOPOPPP
U food()  pork	LPTPOPPP
U food()  posture	UKPPPPPP
U food()  potato	PSSPJPPP
U food()  powder	OTLPQPPP
U food()  pox	UKPPPPPP
U food()  protein	NMNPXPPP
U food()  provolone	NRVPKPPP
U food()  quich	SLOPSPPP
U food()  raw	PUKPOPPP
U food()  red	QULPNPPP
U food()  rice	PUMPOPPP
U food()  rigatoni	PKPPUPPP
U food()  risotto	LRMPUPPP
U food()  roll	MMQPVPPP
U food()  romaine	PRRPLPPP
U food()  run	VJPPPPPP
U food()  rye	PSSPJPPP
U food()  salad	NMOPVPPP
U food()  salmon	SIRPQPPP
U food()  salsa	OSPPNPPP
U food()  sandwich	KKNP[PPP
U food()  satsuma	PTOPMPPP
U food()  sauce	OQIPXPPP
U food()  sausage	TLNPSPPP
U food()  scented	UKPPPPPP
U food()  scone	JVPPPPPP
U food()  shaped	YKKPPPPP
U food()  shell	LOUPPPPP
U food()  shop	YNLPMPPP
U food()  shredded	PUOPLPPP
U food()  sized	WIPPPPPP
U food()  slice	OSSPKPPP
U food()  small	OUOPMPPP
U food()  smoothy	NOLPWPPP
U food()  snowpea	PRPPOPPP
U food()  some	VNLOPPPP
U food()  soup	OKRPVPPP
U food()  spaghetti	PNLPUPPP
U food()  spice	VJPPPPPP
U food()  squash	POTPMPPP
U food()  steak	NMVPPPPP
U food()  steamed	ONOPTPPP
U food()  stirfry	PJNPXPPP
U food()  sub	PJOPXPPP
U food()  sugar	WKTPKPPP
U food()  tagliatelle	PJPPVPPP
U food()  tahini	SVKPLPPP
U food()  tataki	NVMPPPPP
U food()  tea	KPOPVPPP
U food()  teh	PLTPPPPP
U food()  thi	LTPOQPPP
U food()  toast	NKOPXPPP
U food()  toasty	OKOPWPPP
U food()  today	QKPTQPPP
U food()  tofu	OLVPPPPP
U food()  tuesday	SMPPPPPP
U food()  tuna	ONUPNPPP
U food()  vibe	OMXPLPPP
U food()  vodka	PNKPWPPP
U food()  wafer	NSSPLPPP
U food()  waffle	PMSPQPPP
U food()  water	YKNPMPPP
U food()  wheat	KQTPPPPP
U food()  which	KUPPPPPP
U food()  while	HXPPQPPP
U food()  wrap	OKLPZPPP
U food()  yogurt	PSJPSPPP
U food()  \u5269	WNLPOPPP
U food()  \u540e	TLPPPPPP
U food()  \u5473	PNSPPPPP
U food()  \u867e\u6ed1	PPVPJPPP
U food()  \ub9db	POWPJPPP
U food() ^ ^	ORPRPONO
U food() and #02	LRSPQPPP
U food() and almond	PMXPKPPP
U food() and aunitglass	PTJPRPPP
U food() and aunitspoonful	PSMPQPPP
U food() and aunittablespoon	PTNPOPPP
U food() and avocado	OSLPSPPP
U food() and broccoli	MUNPPPPP
U food() and extra	PXIPPPPP
U food() and ginger	PKPPUPPP
U food() and had	TKRPPPPP
U food() and herb	PPTPLPPP
U food() and i	WJPPPPPP
U food() and oil	PNVPMPPP
U food() and olive	OSPPOPPP
U food() and orange	TNOPNPPP
U food() and rice	LOSQRPPP
U food() and ricotta	MOUPOPPP
U food() and some	NVLPPPPP
U food() and sour	PMQRQPPP
U food() and stick	WIPPPPPP
U food() and sugar	OUNQMPPP
U food() and tea	RSKPPPPP
U food() and toast	MTOPPPPP
U food() colon #02	TLPPQPPP
U food() colon #exactg	IXNPQPPP
U food() colon my	XHPPPPPP
U food() comma carrot	PSRPKPPP
U food() comma cheddar	TRKPPPPP
U food() comma chili	POOPSPPP
U food() comma cucumber	OORPPPPP
U food() comma diet	PTKPPPPP
U food() comma had	POUOMPPP
U food() comma lemon	PSKPRPPP
U food() comma onion	OORPPPPP
U food() comma pork	ONVPMPPP
U food() comma small	PRLPRPPP
U food() comma vegetable	POIPYPPP
U food() line a	LSNSPPPP
U food() line figure	MTPPPPPP
U food() line lunch	PUPPKPPP
U food() stop #01	RMWPKPPP
U food() stop #exactg	NWLPOPPP
U food() stop a	TQMPOPPP
U food() stop extra	KWLPRPPP
U food() stop no	SKQPQPPP
U food() with #02	JWMPQPPP
U food() with #unitbasket	UMNPPPPP
U food() with #unitcup	PLVPNPPP
U food() with #unitslice	JQSPRPPP
U food() with a	MPUPQPPP
U food() with batter	OMTPPPPP
U food() with bean	OTNOQPPP
U food() with cake	TNOPPPPP
U food() with ham	OTNOPPPP
U food() with it	NNRPRPPP
U food() with milk	OVPPKPPP
U food() with my	TMPOPPPP
U food() with oven	VKPOPPPP
U food() with side	STNPLPPP
U food() with top	SRMPOPPP
U food(-  apple	OTSPJPPP
U food(-  ayam	PVOPKPPP
U food(-  baked	VMLPRPPP
U food(-  ball	PMPPTPPP
U food(-  bowl	QIMPYPPP
U food(-  burger	LMQPWPPP
U food(-  butter	QKSOSOPP
U food(-  caesar	NOOPTPPP
U food(-  cake	PPKPUPPP
U food(-  char	VLOPOPPP
U food(-  chawal	KUPPPPPP
U food(-  chicken	OLWPNPPP
U food(-  chip	ONRQQPPP
U food(-  chutney	PVNPMPPP
U food(-  coffee	PSOPOPPP
U food(-  congee	PLOPUPPP
U food(-  covered	PKUPPPPP
U food(-  cream	ORQRLPPP
U food(-  croissant	LTMPSPPP
U food(-  curd	TNNPQPPP
U food(-  dal	PUPPKPPP
U food(-  de	NNVPNPPP
U food(-  dough	RJSPRPPP
U food(-  dressing	OKSRRPPP
U food(-  drink	PKNPWPPP
U food(-  fry	OTMQOPPP
U food(-  katsu	POMPTPPP
U food(-  kia	PMTPNPPP
U food(-  latte	OJOPXPPP
U food(-  masala	RLVPLPPP
U food(-  melon	NLSPRPPP
U food(-  miso	PVPPJPPP
U food(-  noodle	PLOPVPPP
U food(-  o	PVKPOPPP
U food(-  onion	PRPSLPPP
U food(-  orange	OLUPPPPP
U food(-  over	PNLPVPPP
U food(-  pasta	MOPPSPPP
U food(-  patty	PKWPOPPP
U food(-  pepper	TLSPNPPP
U food(-  pocket	PLOPUPPP
U food(-  poh	PUOPMPPP
U food(-  pop	PSRPKPPP
U food(-  roll	UNJPSPPP
U food(-  salad	NVNPOPPP
U food(-  seltzer	PMPPTPPP
U food(-  smoothy	PLPPUPPP
U food(-  soup	PLRPRPPP
U food(-  star	VKOPPPPP
U food(-  stick	OTQPMOPP
U food(-  tofu	OYMPLPPP
U food(-  vada	OMVPNPPP
U food(-  vegetable	PLWPMPPP
U food(-  water	NQOPSPPP
U food(-  wrap	RJUPOPPP
U food(-  zero	PUOPMPPP
U food(- and butter	WKNPPPPP
U food(- and pea	PUNPMPPP
U food(- with springwater	PJVPPPPP
U food-)  #unitbox	PPTPLPPP
U food-)  at	PLTPQPPP
U food-)  broth	PPVPKPPP
U food-)  butter	ROSPLPPP
U food-)  cabbage	PUPPLPPP
U food-)  carrot	PUOPLPPP
U food-)  cucumber	PKPPVPPP
U food-)  curry	PUPPKPPP
U food-)  energy	QNKPVPPP
U food-)  flavored	POVPKPPP
U food-)  green	PUPPLPPP
U food-)  lettuce	PSRPKPPP
U food-)  miso	PVPPJPPP
U food-)  no	MOOTQPPP
U food-)  pea	PUPPKPPP
U food-)  rice	QKOPUPPP
U food-)  style	WPPPIPPP
U food-)  vegetable	PRRPKPPP
U food-) and onion	PSSPJPPP
U food-) stop at	TPRPKPPP
U food-) with egg	NOWPKPPP
U food-- and pea	PTPPLPPP
U food1  #02	VJPPPPPP
U food1  #03	VOPPKPPP
U food1  beach	KUPPPPPP
U food1  candy	ULPPPOPP
U food1  cooker	JVPPPPPP
U food1  cooky	KVOPOPPP
U food1  fried	KUPPPPPP
U food1  ham	LWOPPPPP
U food1  like	TLPPPPPP
U food1  lime	OPTPMPPP
U food1  sauce	MTPPOPPP
U food1  to	UOPPMPPP
U food1  valley	GXPPRPPP
U food2  #02	UKPPPPPP
U food2  #unitglass	PSSPKPPP
U food2  #w1	KTSPNPPP
U food2  at	JVOPQPPP
U food2  boiled	UKPPPPPP
U food2  chocolate	KQSPQPPP
U food2  coconut	MUPPOPPP
U food2  coffee	OUPPMPPP
U food2  cooked	UNOPMPPP
U food2  crumble	NRPPPPPP
U food2  cure	TPPPLPPP
U food2  eggplant	TPPPMPPP
U food2  filled	KTOPSPPP
U food2  focaccia	KUPPPPPP
U food2  free	MVPPMPPP
U food2  fried	ZNNPKPPP
U food2  from	LSPPRPPP
U food2  frylight	TLPPPPPP
U food2  kimchi	OWOPKPPP
U food2  light	SMPPPPPP
U food2  mango	UKRPNPPP
U food2  meat	MRVPLPPP
U food2  mini	LSNPSPPP
U food2  only	LMXPPPPP
U food2  pork	QNKPVPPP
U food2  potato	LRNPUPPP
U food2  red	TKSPOPPP
U food2  rice	PNOPSPPP
U food2  sandwich	KTPPQPPP
U food2  seed	MQRPPPPP
U food2  shake	LTPPPPPP
U food2  side	LWNPPPPP
U food2  sugar	TMPPPPPP
U food2  up	YPMPJPPP
U food2  vanilla	LUOPPPPP
U food2  way	OPTPMPPP
U food2  yogurt	OPUPLPPP
U food2 and onion	MQTPNPPP
U food2 comma freshly	TOPPOPPP
U food2 with blanket	LSQPQPPP
U food3  #exactg	LOSPSPPP
U food3  #exactml	OWOPKPPP
U food3  at	PLNPUPPP
U food3  bacon	WKOPOPPP
U food3  bean	LQTPPPPP
U food3  bowl	LRNPTPPP
U food3  chaan	VOMPNPPP
U food3  chicken	LSIPXPPP
U food3  energy	TKPPRPPP
U food3  had	WIPPPPPP
U food3  icecream	SLMPTPPP
U food3  lei	KUPPPPPP
U food3  milanesa	WPPPJPPP
U food3  noodle	NTRPLPPP
U food3  orange	PRSPKPPP
U food3  potato	NVOPNPPP
U food3  rice	UKLPTPPP
U food3  vegetable	TLPPPPPP
U food3  vide	OOTPNPPP
U food3 and coconut	JPVPPPPP
U measure  #01	OPPPOMUP
U measure  #03	MUSPQLNP
U measure  #04	UOPPPLPP
U measure  #unitbowl	PPPPOVLP
U measure  #w1	XPNPKNQP
U measure  at	LPOPUOQO
U measure  bag	NPNPNPWO
U measure  bowl	MOOPMQTT
U measure  cheese	TOPPSLNP
U measure  chicken	OOPPXNNO
U measure  chip	PPOPPVMP
U measure  day	TNPPPPPP
U measure  enchilada	WNPPPLPP
U measure  energy	TOPPPONP
U measure  fish	TRPPPJPP
U measure  french	PPPPNUNP
U measure  from	MOTPQOOP
U measure  fry	PPOPSNPP
U measure  had	VPPPKPOP
U measure  iced	NNPPVTKP
U measure  milk	OMPPOWNP
U measure  no	RPOPKNWP
U measure  oat	MTTPPKPP
U measure  orange	MMPPPVPP
U measure  pan	LVPPPOPP
U measure  pepper	PUPPPKPP
U measure  plate	MOPPPPPT
U measure  popcorn	KPPPPUPP
U measure  pork	PLOPSSPP
U measure  potato	YRPPPGOP
U measure  quartersugar	PPOPNNUP
U measure  red	OVPPNOOP
U measure  rice	PQOPPVJP
U measure  soup	QPOPVMOP
U measure  tea	UPRPOMNP
U measure  thing	LPPPOPVP
U measure  truth	LXPPPLPP
U measure  tuna	NNPPSSOP
U measure  up	MPPPTPPP
U measure  water	PYPPOIOP
U measure  white	PUQPRINP
U measure  wonton	PWPPPIPP
U measure ^ ^	NOPPQNSQ
U measure with a	OPOPLPVP
U measure()  \u4ed4\u7fc5	OVPPPKPP
U milk(-  latte	NUPPOPPP
U milk(-  milk	OKOPZOOP
U seller  #02	VKPPPPPP
U seller  #03	WJPPPPPP
U seller  #unitpiece	SJPPSPPP
U seller  chicken	LTPPPPPP
U seller  medium	XHPPPPPP
U seller  small	TLPPPPPP
U seller  tuna	MSPPPPPP
U seller(-  hot	UKPPPPPP
U unknown--  bun	WPOPJPPP
U unknown1  #01	KPPPVPPP
U unknown1  bun	IPYPNPPP
U unknown1  cheese	TNPPOPPP
U unknown1  crust	LUPPPPPP
U unknown1  harvest	MSPPPPPP
U unknown2  burger	KTPPQPPP
U unknown2  cracker	JVPPPPPP
U unknown2  from	UPOPMPPP
U unknown2  my	SPPPNPPP
U unknown2  ride	LPPPTPPP
U unknown2  tree	KTSPOPPP
U unknown2 and turf	LTPPPPPP
U unknown3  #01	WKPPOPPP
U unknown3  #02	WLPPNPPP
U unknown3  #03	WNMPNPPP
U unknown3  #04	YJOPNPPP
U unknown3  #exactg	GYNPSPPP
U unknown3  #exactkg	ULPPOPPP
U unknown3  #unitbottle	MOOPUPPP
U unknown3  #unitbowl	LQQPSPPP
U unknown3  #unitcan	LTRPNPPP
U unknown3  #unitcup	LRSPOPPP
U unknown3  #unititem	VMOPNPPP
U unknown3  #unitpack	NPKPWPPP
U unknown3  aka	KOOPVPPP
U unknown3  banana	ZKOPMPPP
U unknown3  boiled	XHPPPPPP
U unknown3  broccoli	WNOPLPPP
U unknown3  brown	UOOPLPPP
U unknown3  congee	JTOPSPPP
U unknown3  cup	WIPPPPPP
U unknown3  curry	UKPPPPPP
U unknown3  energy	XHPPPPPP
U unknown3  figure	XKNPOPPP
U unknown3  fresh	JUPPRPPP
U unknown3  had	VJPPPPPP
U unknown3  honey	PMOPTPPP
U unknown3  lunch	TNOPOPPP
U unknown3  made	TNPPNPPP
U unknown3  mango	JVPPPPPP
U unknown3  martini	LTPPPPPP
U unknown3  nasi	VJPPPPPP
U unknown3  nut	MVPPMPPP
U unknown3  oat	KVPPPPPP
U unknown3  oil	MOOWNPPP
U unknown3  rice	ZLNNOPPP
U unknown3  salad	KORPTPPP
U unknown3  sauce	KRRSOPPP
U unknown3  soup	LVOPOPPP
U unknown3  st	RPPPOPPP
U unknown3  sugar	JOOSUPPP
U unknown3  tea	OTOPNPPP
U unknown3  tuna	LUPPPPPP
U unknown3  \u83dc	LRPSPPPP
U unknown3 and #02	LSPPQPPP
U unknown3 and chocolate	UKPPPPPP
U unknown3 comma pork	MTOPPPPP
U unknown3 line #exactg	OQPPPPPP
Uand a  episode	UPPPPKPP
Uand a  ting	LPPPPUPP
Uand a  wafer	MPPPPTPP
Uand a  walk	TPPPPLPP
Uand detail  lemon	PSPPNPPP
Uand detail  sauce	NOTPOPPP
Uand detail  soy	OVPPKPPP
Uand detail  vegetable	LNRPTPPP
Uand detail(-  bean	PTMPPPPP
Uand detail(-  onion	PJRPTPPP
Uand detail(-  pepper	PJPPWPPP
Uand detail(-  rice	PWLPNPPP
Uand detail(-  sauce	PLQPTPPP
Uand food()  #exactg	PYNPJPPP
Uand food()  after	MVOPNPPP
Uand food()  at	OWRPIPPP
Uand food()  baguette	PKOPVPPP
Uand food()  brioch	PMPPSPPP
Uand food()  ciabatta	PLPPTPPP
Uand food()  croissant	PLOPVPPP
Uand food()  energy	PXPPHPPP
Uand food()  flatbread	PJPPVPPP
Uand food()  flavored	POLPUPPP
Uand food()  focaccia	PJOPWPPP
Uand food()  for	NWPPKPPP
Uand food()  no	SUMPKPPP
Uand food()  pita	PKPPUPPP
Uand food()  roll	PJPPVPPP
Uand food()  sandwich	PLMPWPPP
Uand food()  sauce	PSTPIPPP
Uand food()  soup	PULPNPPP
Uand food()  toast	PNOPSPPP
Uand food()  wrap	PLPPUPPP
Uand food() and a	PSPPMPPP
Uand food() comma frozen	PLPPTPPP
Uand food() comma homemade	PLPPUPPP
Uand food() with a	PIPPWPPP
Uand food() with mushroom	PMOPTPPP
Uand food() with rye	PMPPSPPP
Uand food(-  bagel	PLPPTPPP
Uand food(-  cheese	PMQPSPPP
Uand food(-  cream	PJOSTPPP
Uand food(-  juice	PVLPOPPP
Uand food(-  noodle	PUPPLPPP
Uand food(-  toast	PTOPLPPP
Uand food-)  #exactg	PKPPVPPP
Uand food-) and a	PKPPVPPP
Uand unknown3 ^ ^	OOTPNPPP
Ucolon #02  egg	OPOPPWLP
Ucolon #exact  dry	PPPPPKUP
Ucolon food()  is	UPKPPPPP
Ucolon food() and green	PPLPUPPP
Ucolon food(-  sauce	PVKPPPPP
Ucolon food2  rice	LOZPLPPP
Ucolon unknown1  fear	LPPPUPPP
Ucolon unknown3 ^ ^	PMTPOPPP
Ucomma #02  for	SPPPPONP
Ucomma #02  them	NPPPPOTP
Ucomma #exact  cooked	PPPPPKUP
Ucomma #exact ^ ^	OPOPOMTR
Ucomma #unit ^ ^	OPOPPMTR
Ucomma #w0  coffee	VPPPPLOP
Ucomma #w0  lager	TPPPPMOP
Ucomma #w0  now	OPPPPNTO
Ucomma #w0 stop #w0half	OPPPPNOT
Ucomma #w1  crust	OPPPUNNP
Ucomma a  latte	LPPPPTPP
Ucomma asize  #w1	MPPPPMVP
Ucomma chatter  a	VPMPOPPP
Ucomma chatter  chopped	MPTPPPPP
Ucomma chatter  cooked	MPLPXPPP
Ucomma chatter  dried	MPLPWPPP
Ucomma chatter  dry	TPMPPPPP
Ucomma chatter  frozen	MPWPLPPP
Ucomma chatter  grain	MPMPVPPP
Ucomma chatter  into	NPUPNPPP
Ucomma chatter  made	LPMPXPPP
Ucomma chatter  restaurant	JPVPPPPP
Ucomma chatter  room	JPVPPPPP
Ucomma chatter  sliced	MPWPLPPP
Ucomma chatter  was	TPOPNPPP
Ucomma chatter comma homemade	KPPPUPPP
Ucomma chatter with vegetable	KPOPVPPP
Ucomma detail  added	NPMPWPPP
Ucomma detail  cucumber	PTMPPPPP
Ucomma detail  egg	JPWPPPPP
Ucomma detail  for	JPRPTPPP
Ucomma detail  from	UPPPLPPP
Ucomma detail  frozen	POKPWPPP
Ucomma detail  grain	MPNPUPPP
Ucomma detail  meal	NPNPUPPP
Ucomma detail  meat	PPTPMPPP
Ucomma detail  style	MPMPVPPP
Ucomma detail  toast	LTPPPPPP
Ucomma detail ^ ^	MNSPTPPP
Ucomma detail and dark	PPOPRPPP
Ucomma detail and simple	VPLPNPPP
Ucomma detail and sweet	TONPOPPP
Ucomma detail and wild	PPLPTPPP
Ucomma detail colon #exactg	NOUPMPPP
Ucomma detail comma after	PPTPLPPP
Ucomma detail comma as	OPSPNPPP
Ucomma detail comma before	NPUPMPPP
Ucomma detail comma black	OPMPUPPP
Ucomma detail comma fat	PPKPUPPP
Ucomma detail comma plain	PPSPMPPP
Ucomma detail comma restaurant	PPKPUPPP
Ucomma detail comma which	PPIPXPPP
Ucomma detail with butter	NONPTPPP
Ucomma detail with caramel	PPMPSPPP
Ucomma detail() comma homemade	POMPUPPP
Ucomma detail(-  chicken	PUMPNPPP
Ucomma detail(-  salad	PUKPPPPP
Ucomma detail(-  sugar	RNNPSPPP
Ucomma detail(-  tofu	PKVPPPPP
Ucomma detail(-  wine	PKVPOPPP
Ucomma food()  #01	OVLPPPPP
Ucomma food()  #02	PTMPOPPP
Ucomma food()  #exactg	P_EPMPPP
Ucomma food()  #exactml	PXJPOPPP
Ucomma food()  #unitcup	PUMPOPPP
Ucomma food()  #w1	OKYPNPPP
Ucomma food()  #x2	PVKPPPPP
Ucomma food()  coated	PNVPLPPP
Ucomma food()  crop	UONPNPPP
Ucomma food()  energy	M[IPOPPP
Ucomma food()  filled	QLXPKPPP
Ucomma food()  flavored	OKPPUPPP
Ucomma food()  green	PLTPPPPP
Ucomma food()  had	XNJPPPPP
Ucomma food()  is	TNNPPPPP
Ucomma food()  like	SMPPPPPP
Ucomma food()  mashed	PNSPOPPP
Ucomma food()  rolled	PKVPOPPP
Ucomma food()  sauce	PMPPSPPP
Ucomma food()  too	PWJPPPPP
Ucomma food()  under	NOTPPPPP
Ucomma food()  was	\\MIPNPPP
Ucomma food()  wrapped	OMVPNPPP
Ucomma food() and a	PSPPNPPP
Ucomma food() and pork	POJPWPPP
Ucomma food() and potato	PPKPUPPP
Ucomma food() colon #exactg	PTMPPPPP
Ucomma food() colon carrot	POOPSPPP
Ucomma food() comma #exactg	PPUPLPPP
Ucomma food() comma baked	PTMPOPPP
Ucomma food() comma cheese	PMNPUPPP
Ucomma food() comma lime	UMOPPPPP
Ucomma food() comma milk	PKSPRPPP
Ucomma food() comma vegetable	PIOPXPPP
Ucomma food() with a	PMWPMPPP
Ucomma food() with bean	PPMPSPPP
Ucomma food() with side	PVKPOPPP
Ucomma food(-  bread	PULPPPPP
Ucomma food(-  bun	PSKPSPPP
Ucomma food(-  curry	PMSPPPPP
Ucomma food(-  dal	PWIPPPPP
Ucomma food(-  finger	PLTPPPPP
Ucomma food(-  grey	PKVPPPPP
Ucomma food(-  iced	PUKPPPPP
Ucomma food(-  oil	PORPPPPP
Ucomma food(-  pancake	PKUPPPPP
Ucomma food(-  rice	RNRPNPPP
Ucomma food2  #exactg	OXKPOPPP
Ucomma food2  meat	OPTPNPPP
Ucomma food2  removed	MPXPKPPP
Ucomma food2 ^ ^	MNRPSPPP
Ucomma food3  rican	OONPUPPP
Ucomma food3  style	MOOPVPPP
Ucomma food3 ^ ^	NNPPUPPP
Ucomma food3 comma #exactg	OOMPUPPP
Ucomma food3 comma homemade	PONPTPPP
Ucomma measure  crust	LOOPZOOO
Ucomma measure  for	NPOPTPOP
Ucomma measure  size	MPNPPPUP
Ucomma measure comma #exactg	OPQPTOMP
Ucomma unknown1  added	IPPPXPPP
Ucomma unknown1  cheese	LPPPUPPP
Ucomma unknown1  dressing	LPOPUPPP
Ucomma unknown1  regret	SPPPNPPP
Ucomma unknown1  rice	VPPPJPPP
Ucomma unknown2 ^ ^	MOUPOPPP
Ucomma unknown3  #exactg	LXOPOPPP
Uline food() ^ ^	NTQPNPPP
Uline food() colon #exactg	OVLPOPPP
Uline unknown3 ^ ^	LUPPPPPP
Ustop #w0  extra	OPPPPUMP
Ustop energy ^ ^	PPPPPPMT
Ustop food()  #exactg	PXMPKPPP
Ustop food() ^ ^	NUKPRPPP
Ustop food(-  noodle	PJVPPPPP
Ustop food(-  rice	PJVPPPPP
Ustop food(-  sauce	PNOPSPPP
Ustop unknown1  sauce	LPPPTPPP
Uwith #02  nd	SPPPPMPP
Uwith #unit ^ ^	VPPPPQLN
Uwith a  baguette	KPPPOVPP
Uwith a  biscuit	UPPPPLPP
Uwith a  bun	MPPPOTPP
Uwith a  egg	LPPPOVPP
Uwith a  english	UPPPPKPP
Uwith a  everything	LPPPVNPP
Uwith a  grain	VPPPPJPP
Uwith a  paratha	TPPPPLPP
Uwith a  roll	OPPPVKPP
Uwith a  traffic	SPPPPMPP
Uwith aunit  a	SPPPPNPP
Uwith aunit  regret	UPPPPLPP
Uwith aunit  salt	UPPPPKPP
Uwith aunit ^ ^	SPPPSMOP
Uwith chatter  butter	IORPVPPP
Uwith chatter ^ ^	VNROMPOO
Uwith chatter line #exactg	LPVPOPPP
Uwith chatter with sauce	MPNPUPPP
Uwith chatter() ^ ^	OVNPOPOP
Uwith chatter(-  spray	POLPUPPP
Uwith detail  beef	OLSPSPPP
Uwith detail  bun	OOMPUPPP
Uwith detail  butter	OYLPLPPP
Uwith detail  cheese	OQKPVPPP
Uwith detail  chicken	MNWPOPPP
Uwith detail  creamy	PPLPTPPP
Uwith detail  egg	VMNPOPPP
Uwith detail  meat	KPOPVPPP
Uwith detail  milk	PPSPNPPP
Uwith detail  pepper	NNUPOPPP
Uwith detail  pork	OOUPNPPP
Uwith detail  sweetener	ONMPVPPP
Uwith detail  syrup	MPVPMPPP
Uwith detail(-  chicken	PMVPNPPP
Uwith detail(-  chocolate	PLXPMPPP
Uwith detail(-  potato	PVLPOPPP
Uwith detail(-  rice	PVLPOPPP
Uwith detail(-  salmon	PMUPOPPP
Uwith detail(-  water	PMSPPPPP
Uwith food()  #exactg	PLUPOPPP
Uwith food()  #w1	PWIPPPPP
Uwith food()  added	NTMPPPPP
Uwith food()  at	QTNPNPPP
Uwith food()  baked	OKXPOPPP
Uwith food()  bean	PJVPPPPP
Uwith food()  butter	NRMPTPPP
Uwith food()  carrot	PLUPPPPP
Uwith food()  cereal	PNLPVPPP
Uwith food()  cracker	PTLPPPPP
Uwith food()  dip	OXKPNPPP
Uwith food()  dipping	PULPPPPP
Uwith food()  filling	MJ[PMPPP
Uwith food()  for	SNOPRPPP
Uwith food()  from	VNNPOPPP
Uwith food()  hill	VNLPPPPP
Uwith food()  hummus	PJVPPPPP
Uwith food()  inside	NJXPPPPP
Uwith food()  lane	UMNPOPPP
Uwith food()  onion	PNSPPPPP
Uwith food()  pepper	PKVPPPPP
Uwith food()  purring	TNOPPPPP
Uwith food()  sauce	OSKPTPPP
Uwith food()  scallion	PWJPOPPP
Uwith food()  street	XNLPOPPP
Uwith food()  to	M[KPNPPP
Uwith food()  topping	NVLPPPPP
Uwith food()  type	PPKPUPPP
Uwith food() and #02	RVJPOPPP
Uwith food() and a	OZLPMPPP
Uwith food() and baby	PMSPPPPP
Uwith food() and bacon	PJTPRPPP
Uwith food() and banana	PKUPPPPP
Uwith food() and berry	PMUPOPPP
Uwith food() and carrot	PKTPQPPP
Uwith food() and cauliflower	PKUPPPPP
Uwith food() and chamoy	PTLPPPPP
Uwith food() and cheese	PLVPOPPP
Uwith food() and cherry	PTLPPPPP
Uwith food() and coconut	PTMPOPPP
Uwith food() and dried	PMTPOPPP
Uwith food() and egg	OH[PNPPP
Uwith food() and fruit	PQRPMPPP
Uwith food() and granola	PNSPPPPP
Uwith food() and her	WLNPOPPP
Uwith food() and honey	PVJPPPPP
Uwith food() and i	MUNPPPPP
Uwith food() and margarine	PMPPTPPP
Uwith food() and meat	PKSPRPPP
Uwith food() and milk	POTPNPPP
Uwith food() and minced	PKUPPPPP
Uwith food() and nut	PNOPTPPP
Uwith food() and pesto	PSMPPPPP
Uwith food() and pita	NTNPPPPP
Uwith food() and wedge	PULPPPPP
Uwith food() and white	PNLPVPPP
Uwith food() and yogurt	PWJPOPPP
Uwith food() comma #exactg	PMJPZPPP
Uwith food() comma #w0half	PUNPNPPP
Uwith food() comma cheese	PPJPWPPP
Uwith food() comma eaten	OUOPNPPP
Uwith food() comma homemade	PNMPUPPP
Uwith food() comma no	PTIPSPPP
Uwith food() comma restaurant	PONPSPPP
Uwith food() comma tomato	POLPUPPP
Uwith food() comma which	PONPSPPP
Uwith food() stop a	OUMPOPPP
Uwith food() with middle	OKWPOPPP
Uwith food() with side	PSNPPPPP
Uwith food() with top	OVLPOPPP
Uwith food(-  bacon	PLUPPPPP
Uwith food(-  batter	ONVPNPPP
Uwith food(-  beer	PLUPOPPP
Uwith food(-  bread	OUJPRPPP
Uwith food(-  butter	OUOPNPPP
Uwith food(-  cake	PJWPOPPP
Uwith food(-  chutney	PTMPOPPP
Uwith food(-  cream	PXJPOPPP
Uwith food(-  dal	PJWPPPPP
Uwith food(-  dip	PTMPPPPP
Uwith food(-  dressing	PQKPTPPP
Uwith food(-  egg	SJTPPPPP
Uwith food(-  glace	PKVPPPPP
Uwith food(-  icing	PMOPTPPP
Uwith food(-  impit	PLTPPPPP
Uwith food(-  juice	OPTPMPPP
Uwith food(-  mayonnaise	PJWPPPPP
Uwith food(-  meat	PSLPRPPP
Uwith food(-  poh	PJVPPPPP
Uwith food(-  pork	PJWPPPPP
Uwith food(-  powder	PKWPOPPP
Uwith food(-  rib	PUKPPPPP
Uwith food(-  stuffing	PLOPUPPP
Uwith food(-  sua	PSMPPPPP
Uwith food(-  vera	PULPPPPP
Uwith food(-  water	PLUPOPPP
Uwith food(-  white	SKSPPPPP
Uwith food(- and onion	PLUPPPPP
Uwith food-)  #exactg	PKMPZPPP
Uwith food-) and a	PVNPMPPP
Uwith food-) and cheese	PSOPNPPP
Uwith food-) comma #exactg	PNOPUPPP
Uwith food--  milk	OLQOUOOO
Uwith food2  bun	OPMPTPPP
Uwith food2  butter	MWMPPPPP
Uwith food2  plum	OUMPOPPP
Uwith food2 with all	PPUPLPPP
Uwith food3  from	LSRPOPPP
Uwith food3  height	TOMPPPPP
Uwith measure  fruit	OPNPUOPP
Uwith measure  rice	MORPPTOO
Uwith measure  white	PPUPNNPP
Uwith measure ^ ^	ZONONOMO
Uwith measure and reducedfat	PPMPUOPP
Uwith unknown1  other	MPPPTPPP
Uwith unknown1 ^ ^	UNPPOPPP
Uwith unknown2 ^ ^	TONPQPOP
Uwith unknown3  sugar	LVNPPPPP
V #0/00  ^ ^	SNOPNUNP
V #0/00 ^ ^ ^	NOOONOUS
V #01   #w0half	PPPPPULP
V #01   at	JPPPPWPP
V #01   egg	PPPPPVJP
V #01   milk	PPPPPKUP
V #01   naan	PPPPPULP
V #01   oil	PPPPPLTP
V #01  comma #exactg	PPPPOJVP
V #01 colon ^ ^	TPPPPONP
V #02   #03	OPPPOMUP
V #02   #05	UPPPONNP
V #02   #unittablespoon	KOPPPXNP
V #02   a	PPPPPUKP
V #02   at	JOPPPWOP
V #02   banana	URPPOHQP
V #02   before	UPPPPPLP
V #02   carrot	NPPPPUMP
V #02   chip	MOPPPTPP
V #02   egg	JOPPP\\LP
V #02   hot	PPPPUPKP
V #02   milk	NPPPTJTP
V #02   o	PPPPPJVP
V #02   omelette	PZPPPFPP
V #02   onion	NPPPPVNP
V #02   pizza	PYPPPGPP
V #02   roti	PPPPPZGP
V #02   sorry	WPPPPIPP
V #02   squat	TPPPPMPP
V #02   wrap	TPPPPLPP
V #02  ^ ^	NOQPPSOP
V #02  and #02	LPPPPTPP
V #02  comma #exactg	LPPPOQTP
V #02 colon ^ ^	NPPPUONP
V #02 stop ^ ^	TPPPPPLP
V #03   #03	WOPPPKOP
V #03   meal	PWPPPIPP
V #03  ^ ^	LNPPRSRP
V #04   rice	MVPPPMPP
V #04   soup	NVPPPLPP
V #04  ^ ^	HNQPQ[NP
V #05   #05	KPPPLUUP
V #05   kcal	MNOPPOTS
V #05  ^ ^	VLTOJQOP
V #exact   #02	SPPPPTJP
V #exact   #exactg	XPPPNMNO
V #exact   #exactml	PPPPPTMP
V #exact   almond	OPPPTOLR
V #exact   chocolate	PPPPOYIP
V #exact   egg	OPPPPMTP
V #exact   energy	YPPPPHOP
V #exact   morning	TPPPPLPP
V #exact   no	RPPPPMQP
V #exact   piper	OPPPPTMP
V #exact  ^ ^	OPPPQTLQ
V #exact  comma #02	RPPPPKSP
V #exact comma ^ ^	PPPPONTO
V #unit   #exactg	OOPPOOTP
V #unit   #unitglass	PPPPPLTP
V #unit   chicken	PTPPPQKP
V #unit   chip	PPPPPUKP
V #unit   egg	PPPPPHXP
V #unit   f	UPPPPLOP
V #unit   had	UPPPPPKP
V #unit   hot	PPTPPPMP
V #unit   kimchi	PPPPPJVP
V #unit   latte	PTPPPLPP
V #unit   nugget	OPPPPULP
V #unit   olive	PPPPPULP
V #unit   rice	PPPPPWIP
V #unit   salt	PWPPPHQP
V #unit  ^ ^	NOQPPTLQ
V #unit  and a	OQPPPSMP
V #unit  with cob	PPPPPTLP
V #unit ^ ^ ^	POPONNQS
V #unit and ^ ^	PPPPPLUP
V #unit with ^ ^	OPPPONUP
V #w0   #01	RPPPSLOP
V #w0   #w0half	YPPPPKMP
V #w0   at	VPOPPPKP
V #w0   chicken	MNOPTSOP
V #w0   kaapi	PUPPPKPP
V #w0   rice	PPPPPWKP
V #w0   tea	WPPPPMMP
V #w0  ^ ^	SORPORJQ
V #w0  and i	MPPPPSPO
V #w0  comma i	LOPPPVPO
V #w0  with a	UPPPPKPP
V #w0 stop ^ ^	UPPPPPMO
V #w0 with ^ ^	LPOPOOWP
V #w1   #w1	WPPPNMNP
V #w1   bean	UPPPPKPP
V #w1   cooky	VPPPPLNP
V #w1   had	TPPPPLPP
V #w1  ^ ^	OPPPOOTP
V #w2   for	ROPPPLPS
V #w2   little	NMPPPVPP
V #w2   omelette	OVPPPKPP
V #w2   soup	PTPPRKPP
V #w2   sugar	PPWPMNOP
V #w2   tortellini	OTPPPLPP
V #w2   \u997a\u5b50	OVPPPKPP
V #w2  ^ ^	PMOPMUQP
V #w2  and a	LPPPPRSP
V #w2  with a	XOPPPIPP
V #w3   #w3	TOPPPMPP
V #w3   nugget	VPPPPJPP
V #w3   rice	MXPPPKPP
V #w3  ^ ^	SMPPOMTP
V #w4  ^ ^	LNPPPTRP
V a   #03	HPPPPXPP
V a   #exactg	VPPPPJPP
V a   #exactoz	IPPPPWPP
V a   #w2	JPPPPVPP
V a   affair	VPPPPJPP
V a   at	JPPPPWOP
V a   bar	KPPPPUPP
V a   bowl	KPPPPWPP
V a   branch	SPPPPMPP
V a   breakfast	VPPPPKPP
V a   bun	SPPPPMPP
V a   cheeseburger	KPPPPUPP
V a   cup	JPPPPVPP
V a   dinner	YPPPPGPP
V a   for	VPPPPKPP
V a   from	PPPPPPPP
V a   go	MPPPSPOP
V a   herring	UPPPPKPP
V a   hungover	VPPPPJPP
V a   i	QPPPPLSP
V a   latte	KPPPPUPP
V a   lunch	VPPPPJQP
V a   melt	TPPPPLPP
V a   morning	RPPPPNPP
V a   potato	RPPPPNPP
V a   salad	IPPPPWPP
V a   size	LPPPPPTP
V a   sized	JPPPPTRP
V a   slice	HPPPPVRP
V a   smoothy	MPPPPSPP
V a   steak	KPPPPUPP
V a   supper	TPPPPLPP
V a   to	SPPPPMPP
V a   while	KPPPPVPP
V a  and a	HPPPPYPP
V a  and i	WPPPPIPP
V a  and like	LPPPPTPP
V a  comma i	TPPPPLPP
V a  comma no	XPPPPHPP
V a  stop a	UPPPPLPP
V a  stop extra	KPPPPUPP
V a  stop had	VPPPPJPP
V a  with aunitbit	MPPPPSPP
V a  with my	VPPPPKPP
V a stop ^ ^	UPPPPMNP
V a with ^ ^	OPPPPKVP
V asize  ^ ^	UOOPPQLP
V aunit   #exactg	UPPPPKPP
V aunit   sub	NWPPPKPP
V aunit  and a	KPPPPVPP
V aunit  and ate	UPPPPKPP
V aunit  with mum	SPPPPMPP
V aunit ^ ^ ^	POOPPNRS
V chatter   #01	MWPPMPPP
V chatter   #02	JUPORPPP
V chatter   #05	WKPPNPPP
V chatter   #w0shared	JSPPSPPP
V chatter   #w2	KPPPUPPP
V chatter   after	SMPPPPPP
V chatter   aka	JVPPPPPP
V chatter   alien	MPPPSPPP
V chatter   almond	JVPPPPPP
V chatter   at	NRPPPPPP
V chatter   bar	ULPPOPPP
V chatter   bread	UMPPOPPP
V chatter   cheese	HTPRRPPP
V chatter   chicken	OROPPPPP
V chatter   coffee	VJPPPPPP
V chatter   day	UOPPLPPP
V chatter   dosirak	LTPPPPPP
V chatter   eat	KVPPPPPP
V chatter   egg	MUOPPPPP
V chatter   energy	ZGPPPPPP
V chatter   ess	KPPPUPPP
V chatter   from	KVPPOPPP
V chatter   green	HXPPOPPP
V chatter   i	TMPPPPPP
V chatter   idli	LTPPPPPP
V chatter   latte	KWPPOPPP
V chatter   milk	KWPOPPPP
V chatter   mint	HXPPQPPP
V chatter   no	IQWPOPPP
V chatter   oat	KRPPSPPP
V chatter   pistachio	KUPPPPPP
V chatter   sandwich	JTPPSPPP
V chatter   small	JQPPUPPP
V chatter   soup	WJPPOPPP
V chatter   tea	RKPPSPPP
V chatter   that	MSPPPPPP
V chatter   to	ULPPOPPP
V chatter   toast	ROPPPPPP
V chatter   up	WOOPLPPP
V chatter   wine	ULPPNPPP
V chatter  comma vegetarian	MPPPSPPP
V chatter  comma which	KPPPUPPP
V chatter comma ^ ^	HRPPWPPP
V chatter with  chocolate	UPPPKPPP
V chatter with  curd	UPPPKPPP
V chatter with  paste	TPOPMPPP
V chatter with  thigh	LUPPPPPP
V chatter()   energy	WIPPPPPP
V chatter(-   at	LTPPPPPP
V chatter(-   box	TLPPPPPP
V chatter(-   energy	WIPPPPPP
V chatter(-   figure	WMPPMPPP
V detail   #02	SUJPNPPP
V detail   #exactg	MRVPLPPP
V detail   #exactml	OMSQPPPP
V detail   #unitbowl	OUNPNPPP
V detail   #unititem	KSOPSPPP
V detail   #unitslice	MSMPSPPP
V detail   #w0half	ONOPUPPP
V detail   a	XHPPPPPP
V detail   am	PPUPKPPP
V detail   apple	LRNPTPPP
V detail   biscuit	UKPPPPPP
V detail   bread	KTRPPPPP
V detail   bun	LPTPPPPP
V detail   carb	SNPPPPPP
V detail   cheese	MSOPRPPP
V detail   cherry	POLPUPPP
V detail   chicken	ONPPTPPP
V detail   chili	VKPPPPPP
V detail   chocolate	OMMPWPPP
V detail   crab	LTPPPPPP
V detail   cream	PSRPKPPP
V detail   curry	VKPPPPPP
V detail   dinner	LPOPUPPP
V detail   dumpling	LTPPPPPP
V detail   filled	KUOPQPPP
V detail   for	ULOPPPPP
V detail   french	TLPPPPPP
V detail   green	NSOPPPPP
V detail   large	PPUPKPPP
V detail   latte	RNLPUPPP
V detail   lemon	NTNSMPPP
V detail   milk	NQNPSPPP
V detail   min	VNMPOPPP
V detail   mozzarella	TLPPPPPP
V detail   my	WLMPPPPP
V detail   no	OTRPKPPP
V detail   onion	PMTPOPPP
V detail   pie	VKPPPPPP
V detail   pizza	IVPPQPPP
V detail   pok	POSONPPP
V detail   popcorn	LSNPSPPP
V detail   potato	RSOPMPPP
V detail   raisin	QQLPSPPP
V detail   raw	OOWPJPPP
V detail   rice	NUNPQPPP
V detail   roll	RKSPPPPP
V detail   salmon	NTPPPPPP
V detail   shake	LTPPPPPP
V detail   shrimp	LVNPPPPP
V detail   stew	LSOPRPPP
V detail   sugar	QRKPSPPP
V detail   tea	KUMPSPPP
V detail   vegetable	UKPPPPPP
V detail   water	NWOOMPPP
V detail   whole	OOWPKPPP
V detail  and a	MSKPUPPP
V detail  comma #exactg	IWMPSPPP
V detail  comma #unitcup	SKRPPPPP
V detail  comma aunitcup	SMPPPPPP
V detail  comma fat	LTPPPPPP
V detail  comma no	LTNPRPPP
V detail  line #unittablespoon	PMTPPPPP
V detail  with a	ULPPPPPP
V detail and  mary	POVOMPPP
V detail and ^ ^	MPOPTPPP
V detail colon ^ ^	SLQPPPPP
V detail comma  #exactg	LPTQOPPP
V detail comma ^ ^	RPKPTPPP
V detail with  chocolate	TPOPMPPP
V detail with  egg	TPOPNPPP
V detail with  milk	UPLPOPPP
V detail with  oil	XPJPOPPP
V detail with  walnut	JPXPNPPP
V detail with  water	VPKPPPPP
V detail with  wine	UPMPOPPP
V detail with ^ ^	SMVPKPPP
V detail()   butter	LTOPQPPP
V detail()   chicken	SNPPPPPP
V detail()   for	MSPPPPPP
V detail()   tea	JUQPPPPP
V detail()  ^ ^	KURPQOOP
V detail() ^ ^ ^	PSMOTPOO
V detail(-   #01	PUOPLPPP
V detail(-   blueberry	VJPPPPPP
V detail(-   coffee	PPTPLPPP
V detail(-   for	TMPPOPPP
V detail(-   kale	PTNPNPPP
V detail(-   latte	PJPPWPPP
V detail(-   nail	VJPPPPPP
V detail(-   oatmeal	PTPPMPPP
V detail(-   soup	PKSPSPPP
V detail(-   wrap	PLPPTPPP
V detail(-  and whole	PNRPPPPP
V detail(-  comma ham	PIWPPPPP
V energy   box	NPPPPLPV
V energy   breakfast	PPPPPLPT
V energy   grape	OPPPPTPL
V energy   meal	OPPPPVNM
V energy   store	OPPPPLPU
V energy   tea	OPPPPKPV
V energy ^ ^ ^	OOOPONRT
V energy comma  latte	OPPPOPVL
V figure   aged	HXPPPPPP
V figure   ago	YKPPMPOP
V figure   burrito	NNPPTPPP
V figure   cold	JVPPPPPP
V figure   egg	MSPPPPPP
V figure   energy	GYPPPPPP
V figure   garlic	LTPPPPPP
V figure   scallion	KUPPPPPP
V figure   sourdough	KVPPPPPP
V figure  ^ ^	VMRONOOO
V food()   #03	LWNPOPPP
V food()   #exactg	JRRQQPPP
V food()   #unitbox	POUPKPPP
V food()   #unitpack	PKUPPPPP
V food()   #unitpiece	OQTPMPPP
V food()   #unitserving	MVPPNPPP
V food()   #unitslice	NRQPPPPP
V food()   #unittablespoon	PUOPMPPP
V food()   a	OUOPNPPP
V food()   are	TLPPPPPP
V food()   arugula	OMTPPPPP
V food()   as	WIPPPPPP
V food()   at	VHRPPPPP
V food()   bacon	TISPPPPP
V food()   ball	SJPPSPPP
V food()   banana	OQPPPPPP
V food()   bar	ONMPVPPP
V food()   because	KUPPPPPP
V food()   beet	NMUPPPPP
V food()   boiled	NVNPMPPP
V food()   bowl	PMPPSPPP
V food()   butter	ORRPNPPP
V food()   cabbage	OQOPQPPP
V food()   came	UJORPPPP
V food()   carrot	NRSPMPPP
V food()   cauliflower	PLVPNPPP
V food()   cheese	PTPQKPPP
V food()   cherry	KUNPRPPP
V food()   chia	PJVPPPPP
V food()   coke	NTOPOPPP
V food()   consult	TLPPPPPP
V food()   cream	OTTPIPPP
V food()   crunch	PPUPKPPP
V food()   curry	MTOPOPPP
V food()   date	SMMPSPPP
V food()   dinner	MVPOOPPP
V food()   dip	PUPPLPPP
V food()   doughnut	PNLPVPPP
V food()   figure	NMOPVPPP
V food()   filled	MTPPPPPP
V food()   fish	POVPLPPP
V food()   for	TRPPJPPP
V food()   from	MTMPSPPP
V food()   garlic	QWOOKPPP
V food()   gravy	STPPJPPP
V food()   green	PURPJPPP
V food()   hinge	SMPPPPPP
V food()   it	PKSPRPPP
V food()   just	KUPPPPPP
V food()   kid	SKNPTPPP
V food()   kimbap	TKPPPPPP
V food()   kimchi	MVOPMPPP
V food()   last	KUPPPPPP
V food()   latte	PQMPSPPP
V food()   leaf	PLPPUPPP
V food()   lettuce	QSQPKPPP
V food()   lime	NULPQPPP
V food()   lol	UOPLPPPP
V food()   lunch	LVPPOPPP
V food()   market	KUOPQPPP
V food()   mask	VMMPPPPP
V food()   me	TLPPPPPP
V food()   mei	RKPPSPPP
V food()   milk	KNLP[PPP
V food()   mint	OSPPMPPP
V food()   miso	PSPPMPPP
V food()   morning	LTPPQPPP
V food()   nail	TLPPPPPP
V food()   noodle	OQRPOPPP
V food()   o	PMVPMPPP
V food()   oat	PGQPXPPP
V food()   olive	PRUPIPPP
V food()   once	JSPSPPPP
V food()   onion	OTNPOPPP
V food()   orange	OTPPMPPP
V food()   out	HXPPPPPP
V food()   oyster	QTOPLPPP
V food()   paneer	PPTPMPPP
V food()   pasta	MQMPUPPP
V food()   pea	PUNPMPPP
V food()   pepper	LRWPKPPP
V food()   pesto	MTPPOPPP
V food()   pickle	PTNPNPPP
V food()   pineapple	PKVPOPPP
V food()   pork	LPXPLPPP
V food()   pot	TLSPMPPP
V food()   prep	PUOPLPPP
V food()   prince	PPUPLPPP
V food()   radish	PTQPKPPP
V food()   ranch	PUOPLPPP
V food()   rice	NVLPQPPP
V food()   run	SLSPNPPP
V food()   sabrina	UNMPPPPP
V food()   salsa	PQSPLPPP
V food()   sandwich	SJNPUPPP
V food()   sauce	PWOPKPPP
V food()   sausage	PLUPPPPP
V food()   seed	MUQPMPPP
V food()   small	PSKPRPPP
V food()   smoothy	PJMPZPPP
V food()   soda	PQKPTPPP
V food()   soup	MUOPPPPP
V food()   soy	NMSPRPPP
V food()   spinach	OSQPLPPP
V food()   sprout	PSLPRPPP
V food()   steamed	MSOPQPPP
V food()   sugar	OVNPMPPP
V food()   tamagoyaki	TKRPOPPP
V food()   tea	PSOOOPPP
V food()   thin	PUPPLPPP
V food()   toasty	PNOPSPPP
V food()   today	RLPPRPPP
V food()   tofu	ORQPNPPP
V food()   trimming	OPMPTPPP
V food()   tutorial	TLPPPPPP
V food()   us	VJPPPPPP
V food()   vista	UKPPPPPP
V food()   was	TMOOPPPP
V food()   watermelon	PPPPPPPP
V food()   white	OLSPRPPP
V food()   work	UKRPNPPP
V food()   wrap	NOLPWPPP
V food()   yogurt	OUNPNPPP
V food()   \u5b8c	VPOPKPPP
V food()  and a	IUQPQPPP
V food()  and aunitslice	PLQPSPPP
V food()  and tea	SPMPPPPP
V food()  comma #exactg	KORPSPPP
V food()  comma aunitcup	LPTPPPPP
V food()  comma egg	RPKPSPPP
V food()  stop a	YHPPOPPP
V food()  with #unitslice	KTPPQPPP
V food()  with cheese	LPTPPPPP
V food()  with chicken	LTPPQPPP
V food()  with it	PUKPPPPP
V food()  with repeat	XHPPPPPP
V food() ^ ^ ^	ORPRPONO
V food() and  #exactg	LURPMPPP
V food() and  a	VMLPPPPP
V food() and  at	OTRPKPPP
V food() and  bread	PLSPRPPP
V food() and  came	VJPPPPPP
V food() and  egg	OKXOOPPP
V food() and  for	PROPPPPP
V food() and  had	SMPPPPPP
V food() and  juice	PSUPIPPP
V food() and  plum	MSOPQPPP
V food() and  potato	NRMPSPPP
V food() and  rice	NSSPLPPP
V food() and  roll	KUPPPPPP
V food() and  tomato	PLUPOPPP
V food() and ^ ^	OQUQKPPP
V food() and comma a	MPUPMPPP
V food() and with side	PSLPQPPP
V food() colon ^ ^	NPQPRPPP
V food() comma  #exactg	PTJPSPPP
V food() comma  #exactml	LRQPPPPP
V food() comma  #w1	MTPPPPPP
V food() comma  a	RORNOPPP
V food() comma  beet	OPUPMPPP
V food() comma  chicken	MSMPSPPP
V food() comma  coconut	PJVPPPPP
V food() comma  was	MSOORPPP
V food() comma  yogurt	NORRPPPP
V food() comma and a	JRUOPPPP
V food() comma and mozzarella	PPVPJPPP
V food() comma with side	PPSPMPPP
V food() line  #exactg	PTLPPPPP
V food() line  milk	PNRPPPPP
V food() line  pm	NSPPPPPP
V food() line ^ ^	ORQPOPPP
V food() stop  egg	MSMSPPPP
V food() stop  had	KUPPPPPP
V food() stop  that	MSPPPPPP
V food() stop ^ ^	TNPPOPPP
V food() with  again	VJPPPPPP
V food() with  bean	MRQPPPPP
V food() with  bread	MPNPUPPP
V food() with  chickpea	KRTPOPPP
V food() with  egg	KSNPTPPP
V food() with  face	UKPPPPPP
V food() with  lol	UOPMPPPP
V food() with  pav	PNRPPPPP
V food() with  pod	UMOPPPPP
V food() with  rice	OMTPPPPP
V food() with  strawberry	IWPPPPPP
V food() with ^ ^	ORPPPPOP
V food() with and a	LTOPRPPP
V food() with and i	LTPPPPPP
V food() with stop a	VJPPPPPP
V food() with stop i	KVPPPPPP
V food(-   #01	QULPNPPP
V food(-   #02	NXLPOPPP
V food(-   #unitbowl	PWNPJPPP
V food(-   #unitscoop	PNUPMPPP
V food(-   #w1	SJRPQPPP
V food(-   at	OQNPSPPP
V food(-   bagel	PJOPWPPP
V food(-   bowl	NLQPUPPP
V food(-   broccoli	PMVPMPPP
V food(-   brown	SLTPMPPP
V food(-   candle	VJPPPPPP
V food(-   caper	PXNPJPPP
V food(-   cheese	PVLPNPPP
V food(-   cherry	PVMPMPPP
V food(-   chicken	PQUPJPPP
V food(-   crunch	PRSPKPPP
V food(-   easy	PSNPOPPP
V food(-   energy	QTRPIPPP
V food(-   flavored	PLZPJPPP
V food(-   fog	UKPPPPPP
V food(-   for	SNNPRPPP
V food(-   from	LYNPNPPP
V food(-   iced	PTNPNPPP
V food(-   ikan	PLWPNPPP
V food(-   is	VKPPPPPP
V food(-   just	TLPPPPPP
V food(-   omelette	PSOPNPPP
V food(-   pie	NMVPOPPP
V food(-   pita	PLPPTPPP
V food(-   plan	TLPPPPPP
V food(-   potato	PSRPKPPP
V food(-   raisin	PIWPPPPP
V food(-   rice	ORLPSPPP
V food(-   slaw	PUOPLPPP
V food(-   strawberry	PUNPMPPP
V food(-   tea	RHNPXPPP
V food(-   thing	MOVPNPPP
V food(-   while	VLOPOPPP
V food(-  and #exactml	PLTPPPPP
V food(-  and a	NQOPSPPP
V food(-  and i	WIPPPPPP
V food(-  and onion	PJPPWPPP
V food(-  line #exactml	PMSPPPPP
V food(-  stop i	E[PPPPPP
V food(-  with chicken	PNLPVPPP
V food(-  with rice	OOOPTPPP
V food(- and  admin	TLPPPPPP
V food(- and  crisp	PUOPLPPP
V food(- and  from	UKPPPPPP
V food(- and ^ ^	PPTPMPPP
V food(- and comma i	VJPPPPPP
V food-)   #exactg	PRUPIPPP
V food-)   at	PNMPUPPP
V food-)   bean	PUOPLPPP
V food-)   broccoli	PXPPHPPP
V food-)   gravy	PSRPKPPP
V food-)   green	PLPPUPPP
V food-)   naan	PVPPJPPP
V food-)   poriyal	PUPPKPPP
V food-)  ^ ^	RRNPQPOP
V food-)  line #01	PPTPLPPP
V food--  ^ ^	PNUPOPOP
V food-- and  coleslaw	PRPPNPPP
V food1   beef	KVPPPPPP
V food1   chicken	KUPPPPPP
V food1   jelly	SMPPPPPP
V food1   living	KUPPPPPP
V food1   pesto	LTPPPPPP
V food1   top	SPPPNPPP
V food1 with  milk	TPOPMPPP
V food2   #01	PWOPJPPP
V food2   #exactg	JWRPMPPP
V food2   #unitcup	KUPPPPPP
V food2   cake	HXPPPPPP
V food2   chip	KUPPPPPP
V food2   corn	UKPPPPPP
V food2   custard	LTRPNPPP
V food2   done	SMPPPPPP
V food2   energy	KUPPPPPP
V food2   for	ROPPPPPP
V food2   me	UKPPPPPP
V food2   up	LVOPPPPP
V food2 and ^ ^	MPTPPPPP
V food2 comma ^ ^	KQOPUPPP
V food2 with  cream	OOTPNPPP
V food2 with ^ ^	UQQPJPPP
V food3   #01	MUOPOPPP
V food3   #02	MUOPOPPP
V food3   #05	ULPPPPPP
V food3   butter	UKPPPPPP
V food3   chicken	MQTPNPPP
V food3   figure	VNMPOPPP
V food3   from	OMUPPPPP
V food3   roti	NNNPVPPP
V food3   salad	PVPPKPPP
V food3   teng	VOMPNPPP
V food3  ^ ^	VMPOPOOO
V food3 and ^ ^	LORPTPPP
V food3 comma ^ ^	MQLPVPPP
V measure   at	JRPPQSQP
V measure   cap	OLPPPUPP
V measure   cappuccino	NPPPNUOP
V measure   chip	NRNPQSNP
V measure   dal	OVPPPLPP
V measure   fry	PPPPMWLP
V measure   had	UOPPPLPP
V measure   iced	PNOPNQSP
V measure   latte	OOPPQULP
V measure   meal	PTPPQLOP
V measure   orange	PPPPPTLP
V measure   pizza	MNPPOVPP
V measure   potato	PPOPSSLP
V measure   protein	LVOPPPPP
V measure   rice	OOOPP\\GP
V measure   seat	VPPPMNPP
V measure   small	UOPPQKPP
V measure   wine	OYPPPHPP
V measure   yogurt	UNPPPNPP
V measure  ^ ^	JPPOKSVR
V measure  and a	JOOPLWTP
V measure ^ ^ ^	NOPPQNSQ
V measure and ^ ^	OPOPMOVO
V measure with ^ ^	OORPMMVP
V measure()   #exactg	TRPPPKPP
V measure()   soup	PKPPPVPP
V measure()  ^ ^	OLPPOURO
V milk(-  ^ ^	OUPPNPPP
V seller   chili	SMPPPPPP
V seller   iced	SMPPPPPP
V seller   latte	UKPPPPPP
V seller   nugget	WIPPPPPP
V seller  and a	MSPPPPPP
V seller(-   bar	UKPPPPPP
V unknown--   no	UPPPKPPP
V unknown1   coconut	MSPPPPPP
V unknown1   no	TPQPLPPP
V unknown1   pizza	MPPPSPPP
V unknown1   spaghetti	KTPPQPPP
V unknown1  with sweet	TPMPOPPP
V unknown2   from	KUPPPPPP
V unknown2   tea	LRPPRPPP
V unknown2  ^ ^	LOTPSPOP
V unknown2  and a	KPPPUPPP
V unknown3   #03	TLPPPPPP
V unknown3   #exactg	IWSPNPPP
V unknown3   #exactml	LUOPPPPP
V unknown3   #unitpack	JWPPOPPP
V unknown3   #w0half	KUPPPPPP
V unknown3   a	TNPPOPPP
V unknown3   bakery	KVPPPPPP
V unknown3   by	VJPPPPPP
V unknown3   chicken	JUPPSOPP
V unknown3   chop	LTPPPPPP
V unknown3   energy	SMPPPPPP
V unknown3   frijole	KQTPPPPP
V unknown3   had	KTPPRPPP
V unknown3   latte	ITPPSPPP
V unknown3   lemon	NUOPNPPP
V unknown3   milk	PKSPRPPP
V unknown3   restaurant	IWPPPPPP
V unknown3   strawberry	UMPPNPPP
V unknown3   telur	RNLPTPPP
V unknown3   vegetable	VJPPPPPP
V unknown3   was	TLPPPPPP
V unknown3  ^ ^	QNPQQPOP
V unknown3  stop #01	UKPPPPPP
V unknown3  with #01	KUPPPPPP
V unknown3 and ^ ^	ONUPOPPP
V unknown3 with  chocolate	VNOPLPPP
V unknown3 with  egg	IROSSPPP
Vand #w0  ^ ^	OOMPOVOO
Vand a   egg	UPPPPKPP
Vand a   that	XPPPPIPP
Vand a   water	WPPPPIPP
Vand a  ^ ^	KOOPOYOP
Vand chatter  ^ ^	IVUPMPPP
Vand chatter with ^ ^	UPMPOPPP
Vand chatter(-  ^ ^	OLSOSPPP
Vand detail   milk	OVPPKPPP
Vand detail   tea	OWPPKPPP
Vand detail  ^ ^	NSVPJPPP
Vand detail  comma medium	LPPPTPPP
Vand detail with ^ ^	VPLPOPPP
Vand detail(-   pita	PKOPUPPP
Vand detail(-   wrap	PLPPTPPP
Vand detail(-  ^ ^	OTTOKOOP
Vand detail--  ^ ^	PTPPMPPP
Vand energy  ^ ^	PPPPNUNO
Vand food()   bun	PMPPSPPP
Vand food()   dinner	MSPPPPPP
Vand food()   from	PMQPSPPP
Vand food()   muffin	PLPPTPPP
Vand food()   pub	PQPPOPPP
Vand food()   roll	PJOPXPPP
Vand food()   sandwich	PJPPWPPP
Vand food()   soup	PWOPJPPP
Vand food()   wait	VPLPPPPP
Vand food() and ^ ^	PUOPMPPP
Vand food() comma ^ ^	PJPPWPPP
Vand food() stop ^ ^	ORRPNPPP
Vand food() with  sauce	PLQPTPPP
Vand food() with ^ ^	RRRPLPPP
Vand food(-   #exactg	PTOPNPPP
Vand food(-   at	OXPPJPPP
Vand food(-   roll	PMPPSPPP
Vand food(-   wrap	PMPPSPPP
Vand food(-  ^ ^	NVQQLOOO
Vand food(-  comma #exactg	PLPPTPPP
Vand food(-  comma no	PJPPWPPP
Vand food-) with ^ ^	PVQPJPPP
Vand food1  ^ ^	MURPMPPP
Vand unknown2  ^ ^	TNPPNPPP
Vand unknown3  ^ ^	UJQPPPPP
Vand unknown3 ^ ^ ^	OOTPNPPP
Vcolon #02  ^ ^	SPPPPLRP
Vcolon food() comma comma lime	WNLPPPPP
Vcolon unknown3 ^ ^ ^	PMTPOPPP
Vcomma #02  ^ ^	HOPPOPXR
Vcomma #02  comma #02	SPPPPKSP
Vcomma #exact ^ ^ ^	OPOPOMTR
Vcomma #unit  ^ ^	NNTPOTMO
Vcomma #unit ^ ^ ^	OPOPPMTR
Vcomma #unit comma ^ ^	PPPPPMMV
Vcomma #w0   #w0half	WPPPPIQP
Vcomma #w0  and a	NPOPPUOO
Vcomma #w1   #w1	VPPPPJPP
Vcomma #w1  comma homemade	OPPPUNNP
Vcomma a  and a	JPPPPWPP
Vcomma chatter   figure	NPRPOPPP
Vcomma chatter   mix	LPQPTPPP
Vcomma chatter   plenty	TPOPNPPP
Vcomma chatter   temperature	JPVPPPPP
Vcomma chatter  ^ ^	PNVPNOOP
Vcomma chatter  comma #exactg	IPOPXPPP
Vcomma chatter  comma fat	MPNPUPPP
Vcomma chatter with ^ ^	NPOPTPPP
Vcomma detail   #exactg	OWKPOPPP
Vcomma detail   dinner	KPKO\\PPP
Vcomma detail   over	OOUPMPPP
Vcomma detail   vegetable	OOJPYPPP
Vcomma detail  ^ ^	RTMPNPPP
Vcomma detail  colon koya	POLPUPPP
Vcomma detail ^ ^ ^	MNSPTPPP
Vcomma detail and ^ ^	ROTPKPPP
Vcomma detail comma  added	OOJPXPPP
Vcomma detail comma  crust	PPMPTPPP
Vcomma detail comma  lunch	PPRPNPPP
Vcomma detail comma  my	OPVPKPPP
Vcomma detail comma  was	PPIPXPPP
Vcomma detail comma comma sweetened	NPNPUPPP
Vcomma detail with  water	MPVPNPPP
Vcomma detail with and margarine	OPMPUPPP
Vcomma detail with comma coconut	PPMPSPPP
Vcomma detail(-   #exactg	PXKPNPPP
Vcomma detail(-   #w1	PLUPPPPP
Vcomma detail(-   over	PKVPPPPP
Vcomma food()   cheese	MOUPPPPP
Vcomma food()   for	SNNPQPPP
Vcomma food()   medjool	RNPPPPPP
Vcomma food()   whole	VMMPPPPP
Vcomma food()  comma #02	PVLPPPPP
Vcomma food()  comma #exactg	PYHPPPPP
Vcomma food()  comma fat	PPNPSPPP
Vcomma food()  comma strawberry	PVLPNPPP
Vcomma food()  with egg	ONSPOPPP
Vcomma food() and  baguette	PNMPVPPP
Vcomma food() and  filled	PPLPTPPP
Vcomma food() and  filling	PLUPOPPP
Vcomma food() and  sugar	PMTPOPPP
Vcomma food() and ^ ^	MTSPNPPP
Vcomma food() and comma homemade	POKPWPPP
Vcomma food() and comma wholemeal	PNMPUPPP
Vcomma food() colon and green	POOPSPPP
Vcomma food() comma  tomato	NVMPOPPP
Vcomma food() comma colon carrot	PMPPSPPP
Vcomma food() comma comma #exactg	PJOPWPPP
Vcomma food() with  icing	PPKPUPPP
Vcomma food() with comma cheese	PPMPSPPP
Vcomma food(-   #exactg	P^HPLPPP
Vcomma food(-   #unittablespoon	PVLPOPPP
Vcomma food(-   #w1	PJVPPPPP
Vcomma food(-   energy	PUKPPPPP
Vcomma food(-   for	MQNPUPPP
Vcomma food(-   sandwich	PTNPNPPP
Vcomma food(-   under	PMUPNPPP
Vcomma food(-  and chicken	PKUPPPPP
Vcomma food(-  and onion	PJSPSPPP
Vcomma food(-  comma dried	PSMPPPPP
Vcomma food(-  with a	OIXPPPPP
Vcomma food(-  with side	PVJPPPPP
Vcomma food(-  with wheat	PMKPXPPP
Vcomma food(- and ^ ^	PMTPPPPP
Vcomma food1  ^ ^	XNNPOPOP
Vcomma food2  comma a	PULPPPPP
Vcomma food2 ^ ^ ^	MNRPSPPP
Vcomma food3   style	OONPUPPP
Vcomma food3 ^ ^ ^	NNPPUPPP
Vcomma food3 comma ^ ^	NNPPUPPP
Vcomma measure   dinner	NPOPTPOP
Vcomma measure   energy	UPPPLPOP
Vcomma measure  ^ ^	KNPPPRPV
Vcomma measure comma ^ ^	NPSPVOLO
Vcomma unknown1   fat	LPPPUPPP
Vcomma unknown1   salt	KPPPUPPP
Vcomma unknown1  comma which	LPPPTPPP
Vcomma unknown2 ^ ^ ^	MOUPOPPP
Vcomma unknown2 and ^ ^	MPTPOPPP
Vcomma unknown3 comma  sauce	OTNPOPPP
Vline #02  ^ ^	LPPPPUOP
Vline #02 stop  #exactg	VOPPOMOP
Vline a  ^ ^	LPPPPVPP
Vline food()  ^ ^	OQNPSPPP
Vline food() ^ ^ ^	NTQPNPPP
Vline food(-   #exactg	PSNPOPPP
Vline measure  ^ ^	NOOPPVNP
Vline unknown3 ^ ^ ^	LUPPPPPP
Vstop #w0   a	OPPPPUMP
Vstop #w1  ^ ^	LPPPPOWP
Vstop detail(-   #exactg	PVOPLPPP
Vstop detail(-  ^ ^	SSKPOPPP
Vstop energy ^ ^ ^	PPPPPPMT
Vstop food()  ^ ^	RTJPRPPP
Vstop food()  and a	MWNPOPPP
Vstop food() ^ ^ ^	NUKPRPPP
Vstop food() with ^ ^	OVKPPPPP
Vstop food(-   #exactg	PWNPMPPP
Vstop food(-  ^ ^	OUKPQPPP
Vwith #unit  ^ ^	OOOPPTOP
Vwith #unit ^ ^ ^	VPPPPQLN
Vwith #w0  ^ ^	RONPPSOO
Vwith a   bagel	JPPPTSPP
Vwith a   base	WPPPOIPP
Vwith a   egg	JPPPOXPP
Vwith a   jam	SPPPPMPP
Vwith a   muffin	UPPPPKPP
Vwith a   roll	KPPPRSPP
Vwith a   salt	VPPPPJPP
Vwith a  ^ ^	KOOPUSOP
Vwith aunit   oil	LPPPPVPP
Vwith aunit   pickle	SPPPPNPP
Vwith aunit  ^ ^	NOOPOVOP
Vwith aunit  and a	JPPPPWPP
Vwith aunit ^ ^ ^	SPPPSMOP
Vwith chatter ^ ^ ^	VNROMPOO
Vwith chatter() ^ ^ ^	OVNPOPOP
Vwith detail   dressing	PPLPTPPP
Vwith detail   pork	KTQPPPPP
Vwith detail  and a	LZLPOPPP
Vwith detail(-   fry	PULPPPPP
Vwith detail(-   type	PPIPWPPP
Vwith detail(-  and cheese	PMTPOPPP
Vwith detail(-  and corn	PMSPPPPP
Vwith detail(-  and plantain	PTMPOPPP
Vwith detail(-  and raisin	PSMPPPPP
Vwith detail(-  comma #exactg	PLNPVPPP
Vwith detail(-  comma which	PPPPQPPP
Vwith food()   account	WNKPPPPP
Vwith food()   cabbage	PLTPPPPP
Vwith food()   dinner	NMOPWPPP
Vwith food()   dip	OULPPPPP
Vwith food()   my	NUNPOPPP
Vwith food()   over	PVKPPPPP
Vwith food()   rice	NONPUPPP
Vwith food()   salad	PPKPUPPP
Vwith food()   sauce	NUKPRPPP
Vwith food()  ^ ^	XNMPOPPP
Vwith food()  and a	KYMPPPPP
Vwith food()  and grated	PUKPPPPP
Vwith food()  and pineapple	PLTPPPPP
Vwith food()  comma #exactg	PIPPWPPP
Vwith food()  with my	VMNPOPPP
Vwith food() and  almond	PULPOPPP
Vwith food() and  baked	OJWPOPPP
Vwith food() and  chip	PVJPPPPP
Vwith food() and  corn	PKUPPPPP
Vwith food() and  egg	QSMPOPPP
Vwith food() and  filling	PLUPOPPP
Vwith food() and  from	SJTPPPPP
Vwith food() and  garlic	PSMPPPPP
Vwith food() and  jelly	PVJPPPPP
Vwith food() and  pickle	PVJPPPPP
Vwith food() and  pork	PKUPPPPP
Vwith food() and  sauce	PLPPUPPP
Vwith food() and  sister	UMNPPPPP
Vwith food() and  sugar	PZGPOPPP
Vwith food() and ^ ^	STNOMOPP
Vwith food() and comma #01	PIWPPPPP
Vwith food() and comma #02	PLUPOPPP
Vwith food() and comma #exactg	PHWPRPPP
Vwith food() and comma homemade	POLPUPPP
Vwith food() and with a	PMTPPPPP
Vwith food() and with it	PKWPOPPP
Vwith food() comma  added	PPKPUPPP
Vwith food() comma  crust	PPKPVPPP
Vwith food() comma  was	PONPSPPP
Vwith food() comma ^ ^	PIIP^PPP
Vwith food() stop  had	VKPPPPPP
Vwith food() with and chili	PKRPSPPP
Vwith food(-   #exactg	PTOPMPPP
Vwith food(-   before	OTMPPPPP
Vwith food(-   cheese	PSMPPPPP
Vwith food(-   inside	PJWPPPPP
Vwith food(-   soup	PXJPOPPP
Vwith food(-  and a	OXKPOPPP
Vwith food(-  and cheese	TKRPPPPP
Vwith food(-  and gravy	PLUPOPPP
Vwith food(-  and horseradish	PVJPPPPP
Vwith food(-  and potato	PKUPPPPP
Vwith food(-  comma #exactg	PIOPXPPP
Vwith food(-  comma baked	PLOPUPPP
Vwith food(-  with side	PULPPPPP
Vwith food-) and  tea	PTOPMPPP
Vwith food-) and ^ ^	PVRPIPPP
Vwith food--  and sweet	PUOPLPPP
Vwith food--  comma which	PNOPTPPP
Vwith food2   powder	OUMPOPPP
Vwith food2  ^ ^	OQUPMPPP
Vwith food2  comma #exactg	OMLPWPPP
Vwith food3  ^ ^	TVJPNPPP
Vwith measure  ^ ^	ONTOMSPO
Vwith measure  comma nondairy	OPNPTOPP
Vwith measure ^ ^ ^	ZONONOMO
Vwith measure and colon 2%	PPMPUOPP
Vwith unknown1   vegetable	MPPPTPPP
Vwith unknown1 ^ ^ ^	UNPPOPPP
Vwith unknown2 ^ ^ ^	TONPQPOP
Vwith unknown3  ^ ^	URLOOPPP
Vwith unknown3 and ^ ^	NOTPOPPP
Wfalse #0.003  food()	KVPPPPPP
Wfalse #0/04  detail	PONPSPPP
Wfalse #01  food()	RQROMPOP
Wfalse #01 with food()	PVKPPPPP
Wfalse #01size  food2	VLOPPPPP
Wfalse #02  #02	TPPPPPLP
Wfalse #02  chatter(-	MUOOROOP
Wfalse #02  detail()	JXOPPPPP
Wfalse #02  food()	SQROMOOO
Wfalse #02 colon #01	TPPPSKOP
Wfalse #02 with food(-	PSMPPPPP
Wfalse #02size  food()	PVKPOPPP
Wfalse #03  food(-	SKRPQPPP
Wfalse #04  chatter	QKRPRPPP
Wfalse #exact  #exact	UPPPPPLP
Wfalse #exact  #w2	PTPPPLPP
Wfalse #exact  detail	QOTPOOOO
Wfalse #exact  detail(-	OSSONOOO
Wfalse #exact  food()	RSROMOOO
Wfalse #exact  food(-	OTSOMOOO
Wfalse #exact  food1	LUPPPPPP
Wfalse #exact  food2	OQTPNPPP
Wfalse #exact  measure	PORONSPO
Wfalse #exact  measure(-	OWMPOPOP
Wfalse #exact and food()	OWMPNPPP
Wfalse #exact and food(-	PUNPOPPP
Wfalse #exact comma #unit	PPPPPULP
Wfalse #exact comma detail	PUMPOPPP
Wfalse #exact comma food()	ORQPOPPP
Wfalse #exact comma measure(-	PROPPPPP
Wfalse #exact stop food()	PVLPOPPP
Wfalse #exact stop food(-	PUNOOPOP
Wfalse #unit  a	VPPPPJPP
Wfalse #unit  chatter	LVOPPPPP
Wfalse #unit  chatter()	LTVONOOO
Wfalse #unit  food()	MUTONOOO
Wfalse #unit  food(-	NQWONOOO
Wfalse #unit  measure	RWPPOKMP
Wfalse #unit colon food()	PKVPOPPP
Wfalse #unit comma detail	UOMPOPPP
Wfalse #unit comma energy	PPPPPTMP
Wfalse #unit comma unknown2	VOLPPPPP
Wfalse #w0 line food()	OQOPPPPP
Wfalse #w0 with unknown3	UNOPPPPP
Wfalse #w1  chatter	XJOPOPPP
Wfalse #w1  energy	PPPPTQNN
Wfalse #w1  food3	KPUPPPPP
Wfalse #w1  measure	MPOPPOUP
Wfalse #w1  unknown3	WJOPPPPP
Wfalse #w1size  detail()	RNPPPPPP
Wfalse #w2  food(-	NURPMPPP
Wfalse #w2  unknown3	RMNPTPPP
Wfalse #w3  #w4	UOOOPOOP
Wfalse #x2  detail	ONTPPPPP
Wfalse a  food()	UPRNNOOO
Wfalse a  food(-	QRQONOOO
Wfalse a  food3	LPUPQPPP
Wfalse a  milk()	OUOPOPPP
Wfalse a  seller	KVPPPOPP
Wfalse asize  detail	SKSPPPPP
Wfalse asize  food()	MRTONPPP
Wfalse asize  food(-	MWMPPPPP
Wfalse asize  food2	UMOPPPPP
Wfalse aunit  #05	NSPPPPPP
Wfalse aunit  chatter	UNOPOPPP
Wfalse aunit  detail	TQNPOPPP
Wfalse aunit  detail(-	QUNOOPPO
Wfalse aunit  food()	QVPNMOOO
Wfalse aunit  food(-	MYOONOOO
Wfalse aunit  food2	TQMPOPPP
Wfalse aunit with food()	OKWPPPPP
Wfalse chatter  #exact	MOOOPUOQ
Wfalse chatter  #unit	ONOOPRPR
Wfalse chatter  #w2	TMNOPQQO
Wfalse chatter  #w4	QOOOPPTO
Wfalse chatter  #w5	WNPOPNOO
Wfalse chatter  a	OOPPPSPP
Wfalse chatter  aunit	NOOOPQSR
Wfalse chatter  chatter	MONPZOOO
Wfalse chatter  detail	ONNNZOOO
Wfalse chatter  food(-	TMQOQOOO
Wfalse chatter  food2	SMNOVNOO
Wfalse chatter  seller	XNOOOOOO
Wfalse chatter and food()	KUROOPPP
Wfalse chatter colon food(-	MSQPOPPP
Wfalse chatter comma #01	OPPPPMUP
Wfalse chatter comma #02	SOPPPLSP
Wfalse chatter comma #unit	OOPPPQSO
Wfalse chatter comma chatter	VOOOOOOP
Wfalse chatter comma detail	PPLRSPPP
Wfalse chatter comma food3	JURPOPPP
Wfalse chatter comma unknown2	SOOPPPPP
Wfalse chatter line food(-	OTMPPPPP
Wfalse chatter stop food3	YNLOOPOP
Wfalse chatter with food()	OQRNSOOO
Wfalse chatter with food2	NSSONPOP
Wfalse chatter()  food()	MONPVPPP
Wfalse chatter()  food(-	PKKSYPPP
Wfalse chatter(-  food-)	QPKOXOOO
Wfalse chatter(-  food--	OOMOXOOP
Wfalse chatter--  food-)	OLTOSOOO
Wfalse detail  #05	NOOPOPPU
Wfalse detail  #w0	MOUPPPQM
Wfalse detail  a	NOPPQPSP
Wfalse detail  aunit	MOPPPOUO
Wfalse detail  chatter	LQOOVPPP
Wfalse detail  detail	IQMQZPOO
Wfalse detail  detail()	NOMPXPOP
Wfalse detail  detail(-	NMJO]OPP
Wfalse detail  food()	KS?MjOOO
Wfalse detail  food(-	ONHO^OOO
Wfalse detail  food1	NONPVPPP
Wfalse detail  food2	IUJO[POP
Wfalse detail  food3	ISLOZPOP
Wfalse detail  unknown3	LNPOWPPP
Wfalse detail and chatter	KPSPRPPP
Wfalse detail and detail	MMNOXPPP
Wfalse detail and detail()	YLIPRPPP
Wfalse detail colon detail	OPIPYPPP
Wfalse detail colon food(-	POJPXPPP
Wfalse detail comma #exact	LPPPPPXM
Wfalse detail comma chatter	MOOPUPPP
Wfalse detail comma detail	OOLPWOOO
Wfalse detail comma detail()	SLOPTPPP
Wfalse detail comma food()	RUJPPPPP
Wfalse detail comma food2	PONPTPPP
Wfalse detail comma measure	LPQPWNON
Wfalse detail line food()	PVJPPPPP
Wfalse detail stop #exact	PPPPPNUO
Wfalse detail stop detail	PNLPVPPP
Wfalse detail with detail	SNMPTPPP
Wfalse detail with detail(-	PMUPOPPP
Wfalse detail with food()	MKSOXPOO
Wfalse detail with food(-	OKTPSPPP
Wfalse detail with food3	NOUPOPPP
Wfalse detail with unknown3	KOXPPPPP
Wfalse detail()  detail	JWRPNPPP
Wfalse detail()  detail(-	OTIPTPPP
Wfalse detail()  food()	LMEPcPPP
Wfalse detail()  food2	OOKPXPPP
Wfalse detail()  food3	OOMPUPPP
Wfalse detail() and detail	MONPWPPP
Wfalse detail() and food()	PPMPSPPP
Wfalse detail() comma detail	OOKPXPPP
Wfalse detail() with detail(-	PNNPTPPP
Wfalse detail(-  detail--	OOMOXOOO
Wfalse detail(-  food-)	LVHN\\NNN
Wfalse detail(-  food--	PMKO[OOO
Wfalse detail(- and food-)	OLPPUPPP
Wfalse detail--  food-)	OLRPTPPP
Wfalse energy  #exact	TPPPPLPP
Wfalse energy  aunit	TPPPPOMP
Wfalse energy  food()	MZIPQPPP
Wfalse energy  unknown3	VKPPPPPP
Wfalse energy comma food()	NWLPOPPP
Wfalse energy line food3	UNNPOPPP
Wfalse energy stop food()	PROPOPPP
Wfalse figure  chatter	LPQOUPPP
Wfalse figure  figure	KVPPPPPP
Wfalse figure  food()	OSOOOPPP
Wfalse figure  food3	YLMOOOPP
Wfalse figure  measure	IPUPORRP
Wfalse food()  #0.02	XNPPMNOP
Wfalse food()  #01	OPQPMPSP
Wfalse food()  #03	RPPPNTMP
Wfalse food()  #04	RPRPMNRP
Wfalse food()  #05	ROOPLPVP
Wfalse food()  #unit	POPOMOUP
Wfalse food()  #w1size	PPPPNLVP
Wfalse food()  a	TPPPONOP
Wfalse food()  aunit	NPOPMRUO
Wfalse food()  chatter	\\PQOGOOO
Wfalse food()  chatter()	XONPNOOP
Wfalse food()  detail	YOQQGOOO
Wfalse food()  energy	OOQPMQUO
Wfalse food()  figure	[NOPIPOP
Wfalse food()  food()	OOTNSOOO
Wfalse food()  food1	WNROLOOO
Wfalse food()  food2	SQQOOOOO
Wfalse food()  measure	QORNUMNP
Wfalse food()  measure()	PNOOXQLO
Wfalse food()  unknown1	[PQOGOOO
Wfalse food()  unknown2	YNNONOOO
Wfalse food()  unknown3	TOSQKOOO
Wfalse food() and #02	LPPPPQTP
Wfalse food() and chatter	TQQOMOOO
Wfalse food() and detail	TRNOMPOO
Wfalse food() and detail(-	OKQOWOOO
Wfalse food() and energy	PPPPNVMO
Wfalse food() and food()	PNQQSOOO
Wfalse food() and food2	NOUOQOOO
Wfalse food() and food3	RNVPKPPP
Wfalse food() and measure	XNRPLPNO
Wfalse food() and unknown1	TOPONPPP
Wfalse food() and unknown2	XNNPMPPP
Wfalse food() colon #01	LPOPNQXP
Wfalse food() colon detail	UNSPKPPP
Wfalse food() colon detail(-	POTPNPPP
Wfalse food() colon energy	OPOPONVO
Wfalse food() colon food()	NPXPKPPP
Wfalse food() colon food(-	OMZPKPPP
Wfalse food() colon food2	SOQPMPPP
Wfalse food() colon food3	MORPSPPP
Wfalse food() comma #exact	OPOPOPMU
Wfalse food() comma #unit	POQPORLS
Wfalse food() comma #w2	PNPPOULS
Wfalse food() comma a	YPPPOKOP
Wfalse food() comma chatter	UNQOPOOO
Wfalse food() comma detail	QPVPLOOO
Wfalse food() comma detail()	RNUONOOO
Wfalse food() comma food()	PMXNQOOO
Wfalse food() comma food(-	POUONOOO
Wfalse food() comma food2	RPSONOOO
Wfalse food() comma food3	SPUOIOOO
Wfalse food() comma measure	ONTOLUMQ
Wfalse food() comma measure(-	ONWPMPPP
Wfalse food() comma seller	TOOPOPPP
Wfalse food() comma unknown2	SORONOOO
Wfalse food() comma unknown3	PJXPOPPP
Wfalse food() line detail	OXLPNPPP
Wfalse food() line food()	OPTPNPPP
Wfalse food() stop #unit	OOOPPNTQ
Wfalse food() stop chatter	XNPOMOOO
Wfalse food() stop detail(-	OVNPMPPP
Wfalse food() stop food()	OWOOMPPP
Wfalse food() stop food(-	OXKPNPPP
Wfalse food() stop unknown1	XOOOMOOO
Wfalse food() with #02	LPOPPWOP
Wfalse food() with #unit	QOOPPTNO
Wfalse food() with asize	VORPPKOP
Wfalse food() with chatter	WOMOPOOO
Wfalse food() with food()	TPTONNOO
Wfalse food() with food1	RTNPMPPP
Wfalse food() with food2	ROTOOOOO
Wfalse food() with food3	SNTONOOO
Wfalse food() with measure	TNSPKTMO
Wfalse food() with unknown1	VQOOMOOO
Wfalse food() with unknown2	VMSOMOOO
Wfalse food(-  chatter--	QNLOYONO
Wfalse food(-  detail--	ONOOWOOO
Wfalse food(-  food-)	SQNNXNMN
Wfalse food(-  food--	RNPOVONO
Wfalse food(-  measure--	OOOOVOOO
Wfalse food(- and food--	OKNO]OOO
Wfalse food(- with detail--	OOPOUOOO
Wfalse food-)  #0/00	PPPPMPUP
Wfalse food-)  #02	QOPPOSNO
Wfalse food-)  #03	TPPPKPRP
Wfalse food-)  #unit	OOQONOWO
Wfalse food-)  #w1	RPPPNORP
Wfalse food-)  #w2	UROPORJP
Wfalse food-)  chatter	^QROBOOO
Wfalse food-)  chatter()	ULPPPPPP
Wfalse food-)  chatter(-	RTRPJPPP
Wfalse food-)  detail	WQUPGOOO
Wfalse food-)  detail()	NTTPKPPP
Wfalse food-)  detail(-	PPTPNPOP
Wfalse food-)  energy	OPPPPMTP
Wfalse food-)  figure	WOOPMPOP
Wfalse food-)  food()	OQXOJPOO
Wfalse food-)  food(-	PSSOLOOP
Wfalse food-)  food1	URNONOOO
Wfalse food-)  food2	VPQOMOOO
Wfalse food-)  food3	XRUPCPOP
Wfalse food-)  measure	OPQOKOWO
Wfalse food-)  seller	UNOPQPOP
Wfalse food-)  unknown1	[OSOEPOO
Wfalse food-)  unknown2	YRPOGPOO
Wfalse food-)  unknown3	ZOPOHPOP
Wfalse food-) and #02	MPPPOVNP
Wfalse food-) and #w1	NOOOOWOO
Wfalse food-) and aunit	WOPPOLOP
Wfalse food-) and chatter	YPNOKOOO
Wfalse food-) and chatter(-	ONQPTPPP
Wfalse food-) and detail	SUPPJPPP
Wfalse food-) and food()	PTOOOOOO
Wfalse food-) and measure	MTQPNSOO
Wfalse food-) and unknown2	WOOOMPOO
Wfalse food-) colon chatter	XPNPMPPP
Wfalse food-) colon detail(-	PLWPNPPP
Wfalse food-) colon energy	PPPPPPVL
Wfalse food-) colon food()	QNUONPOO
Wfalse food-) colon food(-	ONTPOPPP
Wfalse food-) colon measure	QPSPNLRP
Wfalse food-) comma #02	QOPPOWKP
Wfalse food-) comma #exact	POPPOTON
Wfalse food-) comma #unit	POOPOMNX
Wfalse food-) comma a	NPPPOPTP
Wfalse food-) comma chatter	ZONOLOOO
Wfalse food-) comma detail(-	OTQOMPOO
Wfalse food-) comma food()	PSTOLOOO
Wfalse food-) comma food(-	OWOONOOO
Wfalse food-) comma food2	QOSPOPPP
Wfalse food-) comma measure	RONOQMUO
Wfalse food-) comma seller(-	PVMPNPPP
Wfalse food-) comma unknown2	WONONPOO
Wfalse food-) comma unknown3	PVOOMOOO
Wfalse food-) line detail(-	PTOPOPPP
Wfalse food-) line food()	QSQONPPP
Wfalse food-) line food(-	OUPONOOO
Wfalse food-) line unknown3	PTOPOPPP
Wfalse food-) stop chatter	VONPOPPP
Wfalse food-) stop detail	UOOPNPPP
Wfalse food-) stop detail(-	PRRPMPPP
Wfalse food-) stop food(-	OUQPLPPP
Wfalse food-) stop unknown2	MOVPOPPP
Wfalse food-) stop unknown3	LYOOOPPP
Wfalse food-) with #02	OPOPPVNP
Wfalse food-) with #exact	PPOPPVMP
Wfalse food-) with #unit	OOOPPWMO
Wfalse food-) with #w0	OONPPVOO
Wfalse food-) with a	SPOPOOPP
Wfalse food-) with chatter	VMPOPOOO
Wfalse food-) with chatter(-	STOOMPPP
Wfalse food-) with detail(-	OOSOPOPP
Wfalse food-) with food()	RPVOMOOO
Wfalse food-) with food1	RLVPNPPP
Wfalse food-) with food3	XJQOPOOO
Wfalse food-) with measure	ROQORONO
Wfalse food-) with unknown1	UOPPNPPP
Wfalse food-) with unknown2	YOMPLPPP
Wfalse food-) with unknown3	VJUONOOO
Wfalse food--  detail--	PPUPLPPP
Wfalse food--  food-)	RMROSOOO
Wfalse food--  food--	QUNOPOOO
Wfalse food-- with detail--	PSRPMOPP
Wfalse food1  #02	TPPPPNOP
Wfalse food1  a	LPPPTQPP
Wfalse food1  chatter	KOOPXPPP
Wfalse food1  detail	OMNPWPPP
Wfalse food1  detail(-	SNLPTPPP
Wfalse food1  food()	TJLOXPPP
Wfalse food1  measure	TOOPQKRP
Wfalse food1  unknown2	KPOPWPPP
Wfalse food1  unknown3	KROPUPPP
Wfalse food1 colon food()	PPJPVPPP
Wfalse food1 comma food()	OMQPSPPP
Wfalse food2  #exact	QPPPOMUO
Wfalse food2  #unit	PPOPQLWN
Wfalse food2  detail	RNMQRPPP
Wfalse food2  detail()	OMMPXPPP
Wfalse food2  detail(-	NTPPNPPP
Wfalse food2  food()	POMOVPPP
Wfalse food2  food2	LPOOXPPP
Wfalse food2  measure	QONPVONO
Wfalse food2  unknown1	LPPPUPPP
Wfalse food2  unknown2	MOOPVPPP
Wfalse food2  unknown3	LMROVPPP
Wfalse food2 and detail	MMRPUPPP
Wfalse food2 and food()	QHQPWPPP
Wfalse food2 and food(-	PLPPTPPP
Wfalse food2 comma #unit	PPPPPPUK
Wfalse food2 comma detail	OOPOSPPP
Wfalse food2 comma food()	NKTPSPPP
Wfalse food2 comma food1	JPOPXPPP
Wfalse food2 comma food2	RNMPTPPP
Wfalse food2 comma food3	NOMPVPPP
Wfalse food2 with detail	NVOPMPPP
Wfalse food2 with food()	OITPVPPP
Wfalse food2 with food3	MPUPOPPP
Wfalse food3  #01	QPPPRTIP
Wfalse food3  #02	OPRPTNMP
Wfalse food3  #03	TPPPPONP
Wfalse food3  #05	PPOPSPNP
Wfalse food3  #unit	TORPOJRO
Wfalse food3  #w2	PPPPSNOP
Wfalse food3  detail(-	OKRPTPPP
Wfalse food3  food()	RJOOWPPP
Wfalse food3  food2	QMLOXPPP
Wfalse food3  food3	PMLOZPOO
Wfalse food3  measure	POQPUQKO
Wfalse food3  measure()	PPPPUNOO
Wfalse food3  unknown3	KMOPZPPP
Wfalse food3 colon #01	OPPPULOP
Wfalse food3 colon food3	OOMPVPPP
Wfalse food3 comma food()	PHXPRPPP
Wfalse food3 stop food()	VIRPPPPP
Wfalse food3 with detail(-	PULPOPPP
Wfalse food3 with food()	ONVPNPPP
Wfalse measure  #02	PPPPUQLO
Wfalse measure  #03	NPOPWPMP
Wfalse measure  #w1	TPPPPNNP
Wfalse measure  detail(-	NPKPWPPP
Wfalse measure  energy	NPPPPOTP
Wfalse measure  food3	KXNPOPPP
Wfalse measure  measure	POOONNST
Wfalse measure  measure()	OMOOMRSS
Wfalse measure  unknown3	MOMPXPPP
Wfalse measure()  #exact	OPPPPTKS
Wfalse measure()  food()	ORWPIPPP
Wfalse measure()  food(-	PLVPNPPP
Wfalse measure()  unknown3	SLMPTPPP
Wfalse measure(-  food-)	QMKOZOOO
Wfalse measure-)  food()	PPWPIPPP
Wfalse measure--  food-)	PKLPYPPP
Wfalse milk()  food()	OHOPZPPP
Wfalse milk(-  milk-)	OMOPVOOP
Wfalse milk-)  food(-	PMPPTPPP
Wfalse seller  #03	MPPPOPUP
Wfalse seller  #05	NOOOWOOO
Wfalse seller  #w0	MPPPPMWO
Wfalse seller  chatter	LNPPVPPP
Wfalse seller  chatter(-	PLOPUPPP
Wfalse seller  detail	NLIP^PPP
Wfalse seller  detail(-	PINPZPPP
Wfalse seller  food()	KJOP\\PPP
Wfalse seller  food(-	PGPPYPPP
Wfalse seller  food2	MOMPXPPP
Wfalse seller  food3	NKPPWPPP
Wfalse seller  measure	KOOPYQMP
Wfalse seller  measure(-	PMPPTPPP
Wfalse seller  unknown1	KPPPUPPP
Wfalse seller  unknown2	KPPPUPPP
Wfalse seller  unknown3	LNOPWPPP
Wfalse seller()  food()	POKPVPPP
Wfalse seller()  unknown1	MPPPSPPP
Wfalse unknown--  food-)	KPOWOPPP
Wfalse unknown1  #01	TPPOWJLP
Wfalse unknown1  #02	QPPOUNMP
Wfalse unknown1  a	UPPPRIPP
Wfalse unknown1  chatter	MOPTRPPP
Wfalse unknown1  chatter(-	QMPSPPPP
Wfalse unknown1  detail	OOKWQPPP
Wfalse unknown1  detail(-	QLH\\OPPP
Wfalse unknown1  food()	SIG]QPOP
Wfalse unknown1  food(-	THJ\\OPPP
Wfalse unknown1  food2	KNNXQPOP
Wfalse unknown1  food3	JOOYOPPP
Wfalse unknown1  measure	RROSQLNP
Wfalse unknown1  unknown3	MOOVPPPP
Wfalse unknown1 comma food()	TPLPPPPP
Wfalse unknown1 stop #01	QPPPTLOP
Wfalse unknown1 stop detail(-	PLPPUPPP
Wfalse unknown1 with food()	XMMOOPPP
Wfalse unknown2  #02	VPPPPMMP
Wfalse unknown2  #03	UPPPPOLP
Wfalse unknown2  chatter	JQOTTPPP
Wfalse unknown2  detail	RPKOUPPP
Wfalse unknown2  energy	[PPPPOKK
Wfalse unknown2  food()	RHHYWOPP
Wfalse unknown2  food2	LRPSPPPP
Wfalse unknown2  measure	POOPRSNO
Wfalse unknown2  unknown2	NONPVPPP
Wfalse unknown2 and food()	XLNOOPPP
Wfalse unknown2 and unknown2	IPOPYPPP
Wfalse unknown2 comma detail	TLPPPPPP
Wfalse unknown2 stop food()	LUOPPPPP
Wfalse unknown2 with a	KPPPPVPP
Wfalse unknown2 with detail	NMVPOPPP
Wfalse unknown2 with food()	NLYONPPP
Wfalse unknown2 with food(-	PIXPPPPP
Wfalse unknown2 with food3	MMXPOPPP
Wfalse unknown3  #03	TPPPSMMP
Wfalse unknown3  #04	WOPPPOLP
Wfalse unknown3  #w3	UPPPNLRP
Wfalse unknown3  detail()	TMOPRPOP
Wfalse unknown3  food()	MMNQWPPP
Wfalse unknown3  food3	PMJO[POO
Wfalse unknown3  measure	OONOWQMO
Wfalse unknown3  measure()	KPPPRRRP
Wfalse unknown3  unknown3	MOOPVPOP
Wfalse unknown3 comma aunit	NPPPPMUP
Wfalse unknown3 comma food()	RPRPLPPP
Wfalse unknown3 comma food(-	PZJPLPPP
Wfalse unknown3 with food()	TMTPLPPP
Wfalse unknown3 with food2	ONUPNPPP
Wfalse unknown3 with unknown3	VOLPPPPP
Wtrue chatter  #03	UPPPPLOP
Wtrue chatter  #w2	NOPPPUOP
Wtrue chatter  a	WOPPQJPP
Wtrue chatter  aunit	ZPPPPJNO
Wtrue chatter  detail(-	QQOPPPPP
Wtrue chatter  energy	UPPPPMUJ
Wtrue chatter  food()	NOXMNPPP
Wtrue chatter  food(-	FUXONPPP
Wtrue chatter  measure	XPRPNMLO
Wtrue chatter with food()	PVLPPPPP
Wtrue chatter()  food()	PVOPKPPP
Wtrue detail comma food3	OPUPLPPP
Wtrue detail()  chatter	VOPPKPPP
Wtrue detail()  food()	PZRPEPPP
Wtrue detail() stop food()	PMPPSPPP
Wtrue detail() stop food(-	PMPPTPPP
Wtrue detail() stop unknown1	LPPPTPPP
Wtrue food()  #02	LPPPNNXP
Wtrue food()  #02size	PPPPOMUP
Wtrue food()  #03	KPPPML]P
Wtrue food()  #04	MPPPMRUP
Wtrue food()  #unit	OPPPOTLS
Wtrue food()  #w0	QPNPPTMQ
Wtrue food()  #w2	MOOPKO[P
Wtrue food()  a	SPPPITOP
Wtrue food()  chatter	\`NROBPOO
Wtrue food()  chatter(-	PTRPKPPP
Wtrue food()  detail	WMSPIPPP
Wtrue food()  detail()	ORUPKPPP
Wtrue food()  detail(-	PXPPIPPP
Wtrue food()  energy	PPPPOPNT
Wtrue food()  food()	Na\\O7PPP
Wtrue food()  food(-	PXVPCPPP
Wtrue food()  food1	RPVPHPPP
Wtrue food()  food2	ROTPKPPP
Wtrue food()  food3	NQVPLPPP
Wtrue food()  measure	PPQPJXNP
Wtrue food()  unknown2	]ONPFPOP
Wtrue food()  unknown3	NTRPMPPP
Wtrue food() and aunit	LNPPPXOP
Wtrue food() and chatter	YMMPNPPP
Wtrue food() and food()	RTPQJPOP
Wtrue food() colon #02	NPPPPOUP
Wtrue food() colon #exact	PPPPPMOU
Wtrue food() colon unknown3	MNVPOPPP
Wtrue food() comma #02	MPPPPLWP
Wtrue food() comma detail	RNVOLPPP
Wtrue food() comma measure(-	PVLPPPOP
Wtrue food() comma unknown2	KPWPOPPP
Wtrue food() stop food()	PULPOPPP
Wtrue food() with a	YPPPOIPP
Wtrue food() with chatter	QNVPLPPP
Wtrue food() with chatter(-	OUOPNPPP
Wtrue food() with detail	MOTPQPPP
Wtrue food() with food(-	OTNPPPPP
Wtrue food() with food2	YNKPNPPP
Wtrue food() with food3	SVIPOPPP
Wtrue food(-  food-)	PVUPEPPP
Wtrue food(- with food-)	NJMP\\PPP
Wtrue food-)  #02	NPPPOI\\P
Wtrue food-)  #03	RPPPNNSP
Wtrue food-)  #exact	NPPPNPTP
Wtrue food-)  #w2	OOOPNPUP
Wtrue food-)  aunit	MPPPONVP
Wtrue food-)  chatter	]QNPEPPP
Wtrue food-)  chatter(-	PUSPIPPP
Wtrue food-)  detail	QQUOJPPP
Wtrue food-)  detail(-	PZQPGPPP
Wtrue food-)  energy	PPPPMNXM
Wtrue food-)  food()	QZZP<PPP
Wtrue food-)  food(-	OZQPGPPP
Wtrue food-)  food1	PPUPKPPP
Wtrue food-)  food2	TOSPKPPP
Wtrue food-)  food3	SPRPKPPP
Wtrue food-)  measure	PPRPIRTP
Wtrue food-)  seller	QOVPLPPP
Wtrue food-)  unknown2	\\ONPGPPP
Wtrue food-)  unknown3	PWRPGPPP
Wtrue food-) and detail(-	PWNPLPPP
Wtrue food-) and food()	ROTPMPPP
Wtrue food-) colon detail	NPWPLPPP
Wtrue food-) comma chatter	NOUPOPPP
Wtrue food-) comma food()	QXLPLPPP
Wtrue food-) comma food(-	PVMPNPPP
Wtrue food-) comma food2	MRTPNPPP
Wtrue food-) comma measure	QORPNPLU
Wtrue food-) stop food()	PSNPOPPP
Wtrue food-) with detail	MTTPMPPP
Wtrue food-) with food()	PVMPNPPP
Wtrue food-) with food1	MTNPQPPP
Wtrue food-) with food3	LWMPPPPP
Wtrue food2  food()	POYPIPPP
Wtrue food2 colon food2	OPKPVPPP
Wtrue food2 comma unknown2	KPUPPPPP
Wtrue food2 with food2	MONPWPPP
Wtrue food2 with unknown2	LPPPTPPP
Wtrue food3  food()	ONQTMPPP
Wtrue measure  #02	OPPPNJZP
Wtrue measure  detail	VPQPKPPP
Wtrue measure  food()	OUUPGPPP
Wtrue measure  food2	JOYPMPPP
Wtrue seller  #04	NPPPTPOP
Wtrue seller  #unit	OPPPVQKP
Wtrue seller  chatter	LPPPUPPP
Wtrue seller  detail	OOMPVPPP
Wtrue seller  detail(-	PLOPUPPP
Wtrue seller  food()	OLNPXPPP
Wtrue seller  food(-	PKQPVPPP
Wtrue seller  food3	NNOPVPPP
Wtrue seller  measure	NNOPXPNP
Wtrue seller  unknown1	LPPPUPPP
Wtrue seller  unknown3	LNOPWPPP
Wtrue unknown1  food(-	NUQPMPPP
Wtrue unknown2  detail	OPNPTPPP
Wtrue unknown3  unknown2	MPOPTPPP
Wtrue unknown3 comma food(-	PLUPPPPP
Wundefined ^  #exact	PNPPPSOP
Wundefined ^  detail()	MVPPONPP
Wundefined ^  detail(-	RSOPONPP
Wundefined ^  food()	SUMOONPO
Wundefined ^  food2	PTOPOOPP
Wundefined ^  food3	OUOPONPP
Wundefined ^  seller	PTPPONPP
Wundefined ^ with a	UPPPPLPP
X#0.003 #0.003	VMPPPNPP
X#0.003 food()	JVPPPPPP
X#0.04 #0.04	VMOPPNPP
X#0/00 #0/00	NLNOOWRP
X#0/00 unknown3	VJPPPPPP
X#00 #00	ZMOOONOO
X#01 #01	RMNOPVNP
X#01 #02	XOPPOQIP
X#01 #02size	PPPPPTLP
X#01 #exact	SPPPOSKP
X#01 detail(-	PSRPLPPP
X#01 energy	PPPPNNYK
X#01 food()	NVNPPOOO
X#01 food(-	NVMPQPPP
X#01 measure	POTPPPOO
X#01size #01size	OMOOPXOO
X#02 #01	UPPPOUIP
X#02 #02	QMNOMZOO
X#02 #03	WPPPONLP
X#02 #unit	ORPPOVHR
X#02 #w0	MNOPSWMO
X#02 a	LPPPNWOP
X#02 chatter	RSNOOPOP
X#02 chatter(-	MXOOOOOO
X#02 detail	QVOOLPOP
X#02 detail()	PUNPNPOP
X#02 detail(-	QYPOHOOO
X#02 food()	RUOONOOO
X#02 food(-	PXOOMOOO
X#02 food1	SWNPJPPP
X#02 food2	IWMPSOOO
X#02 measure	TQSPLQLO
X#02 seller	LTSPMPPP
X#02 unknown3	OUOOPOOO
X#02size #02size	NNOPOTRP
X#02size food()	PSNPPPPP
X#03 #03	QNOOPWMO
X#03 #w0	VPOPSPIP
X#03 chatter	PTOPNPPP
X#03 detail	OPVPMPPP
X#03 food()	PUQNMPOP
X#03 food(-	OXJPQPPP
X#03 food2	NQSPOPPP
X#03 food3	USLPMPPP
X#03 unknown3	NRPPQPPP
X#03size #03size	NMPPPXOP
X#04 #04	RLNOQWNO
X#04 chatter	XJPPNPPP
X#05 a	MPPPPSPP
X#exact #01size	PPPPPSMP
X#exact #02	NOPPOVOP
X#exact #03	PPPPTPMP
X#exact #exact	NMNNNaKO
X#exact #w0	NONPOUOQ
X#exact a	TPPPPMPP
X#exact aunit	WPPPPKOP
X#exact chatter	UUOQIOOP
X#exact detail	RPUNMOOO
X#exact detail()	LTOOSOOO
X#exact detail(-	PLUOSOOO
X#exact detail--	ONMOYOOO
X#exact food()	KPVOTOOO
X#exact food(-	NNUOSOOO
X#exact food-)	MOOOYOOO
X#exact food--	OKMO[OOO
X#exact food2	NPWOOOOO
X#exact food3	KRROTOOO
X#exact measure	RPPOTPLO
X#exact measure()	OVOOONPO
X#exact unknown2	NPWPLPOP
X#exact unknown3	NUQOOOOO
X#unit #01	PPPPPULP
X#unit #02	LSPPQWJP
X#unit #05	LRPPVONP
X#unit #unit	NLMNN]PP
X#unit #w3	NPPPVLOP
X#unit chatter()	MPSOROOO
X#unit chatter(-	OVOOOOOO
X#unit detail	JTNOVPOO
X#unit detail(-	ORPOQOOO
X#unit energy	NOPPPOUO
X#unit food()	NRQPROOO
X#unit food(-	RRNPPOOO
X#unit food-)	QNSOQOOO
X#unit food--	RNOPRPPP
X#unit food1	JUNPSPPP
X#unit food2	KUNOSPOP
X#unit food3	KVLPUPPP
X#unit measure	WSOPQLJP
X#unit seller	JWPPOPPP
X#unit unknown2	LTNPSPPP
X#unit unknown3	TTNOMPOO
X#w0 #02	UPPPPLPP
X#w0 #w0	QONOORPS
X#w0 a	ZPPPPGOP
X#w0 detail	JSQSOPPP
X#w0 food()	NOSOSPPP
X#w0 food2	KTNPTPPP
X#w0 food3	TQMPOPPP
X#w0 measure	PPPPUPLP
X#w0size #w0size	NLPPNYOP
X#w1 chatter	WMOOOPPP
X#w1 detail	LPTPPPPP
X#w2 #w2	MONONTSR
X#w2 food(-	OWJPQPPP
X#w3 food()	ONOPUPPP
Xa #01	QPPPTOMP
Xa #02	RPPPRPNP
Xa #03	MPPPUQOP
Xa #unit	TPPPTPIO
Xa #w1	LPPPUOQP
Xa a	NNOOM[PO
Xa aunit	UPPPPMOP
Xa chatter	YLOOPOOO
Xa detail	SONORPPP
Xa detail(-	MOVOQOOO
Xa energy	PPPPRPSK
Xa figure	UMPPOPPP
Xa food-)	QNKPXPOP
Xa food1	RONOSPOP
Xa food2	SSLOQPOP
Xa measure()	LNPPQURO
Xa unknown3	QQNOSPOO
Xabout #03	JPPPPVPP
Xabout #04	LPPPPTPP
Xabout #unit	NPPPPPTN
Xabout chatter	WNOPNPOP
Xadded chatter	XONPLPPP
Xaexact aexact	NLOOOYOO
Xafter chatter	TOMPOPPP
Xafter food()	POSPOPPP
Xair food()	LUNPQPPP
Xall chatter	UONPOPPP
Xalso chatter	UPNPNPPP
Xam food(-	OWNPLPPP
Xamul chatter	LTPPPPPP
Xamul food()	PMNPUPPP
Xasize #w1	KPPPPPVP
Xasize asize	LMOON\\QO
Xasize food2	RMQRPPPP
Xasize unknown2	UMPPOPPP
Xat detail	YGQPPPPP
Xat unknown2	YLOPMPPP
Xate a	GPPPPYPP
Xate chatter	UPNOOOOP
Xate detail	VPMPNPPP
Xate detail(-	SLSPOPPP
Xate food()	NZKNQPPP
Xate unknown2	VPOPLPPP
Xaunit #05	LROPVONP
Xaunit #w2	QWPPPKOP
Xaunit a	SPPPRMOP
Xaunit aunit	MKNNM^RO
Xaunit chatter	TPOOOPOP
Xaunit food1	TPROLPOO
Xaunit food2	LTOOSPOP
Xaunit measure	RQOOPQNO
Xaunit unknown3	LTOPSPPP
Xbarista chatter	LPTPPPPP
Xboss food()	VJPPPPPP
Xboth food()	PSNPPPPP
Xbreakfast aunit	KPPPPVOP
Xbreakfast chatter	VMPPOPPP
Xbreakfast chatter(-	KXPPOOPP
Xbreakfast detail(-	PNSPPPPP
Xbreakfast food()	IUUQLPPP
Xbreakfast food(-	OMVPNPPP
Xbrekky food()	OVNPMPPP
Xbrunch a	KPPPPVPP
Xbrunch chatter	TLPPPPPP
Xbrunch food(-	NVPPLPPP
Xby detail	NSPPPPPP
Xcant food()	VJPPPPPP
Xcanteen food()	MZMOLPPP
Xchippy chatter	LTPPPPPP
Xclub chatter	KUPPPPPP
Xcombo chatter	MUPPNPPP
Xcome food()	OPVPKPPP
Xcompose chatter	LTPPPPPP
Xctr chatter	MSPPPPPP
Xcu chatter	KUPPPPPP
Xcut #w2	WPPPOLOP
Xcut chatter	IRTPQPPP
Xcut figure	JPPPWPPP
Xcut unknown1	KPPPVPPP
Xdad a	UPPPPKPP
Xdad food()	MTOPPPPP
Xdad food(-	VJPPPPPP
Xdessert chatter	SLPPRPPP
Xdessert food()	NUNPOPPP
Xdetail #01	OPPPOLVP
Xdetail #exact	RPOPNH\\N
Xdetail #unit	RQQPOJRR
Xdetail #w0	UONPNPUK
Xdetail #w2	TPOPPQNP
Xdetail a	KOPPPTSP
Xdetail aunit	POPPPMUP
Xdetail detail	URTNPLMN
Xdetail detail()	OSRNTMNN
Xdetail detail(-	NWTMRLMM
Xdetail detail--	OSMOWNOO
Xdetail energy	OPPPOPUN
Xdetail figure	VOPPLPPP
Xdetail food()	NSSPPOOO
Xdetail food(-	OSTOLOOP
Xdetail food-)	NPMOWOOO
Xdetail food2	TMNOTOOO
Xdetail food3	PSNPPPPP
Xdetail measure	OQOOONUO
Xdid food()	UNONPPPP
Xdid food(-	WJOPPPPP
Xdinner #unit	QPPPPSMP
Xdinner chatter	WHOPRPPP
Xdinner detail(-	OVNPNPPP
Xdinner energy	OPPPPSMQ
Xdirty food()	OPTPMPPP
Xdont food()	TOMPPPPP
Xdrank aunit	LPPPPTQP
Xdrank chatter	UMPPOPPP
Xeat food()	PKKPYPPP
Xeaten chatter	VPMPNPPP
Xeating food(-	LUOPPPPP
Xenergy energy	PMNOMTPU
Xevening detail	RKSPPPPP
Xeveryone detail(-	UKPPPPPP
Xeveryone food()	WJPPPPPP
Xeverything chatter	JRUPOPPP
Xfigure a	IPPPPWPP
Xfigure aunit	RPPPPQLR
Xfigure detail	MUMPQPPP
Xfigure figure	WPOONNOO
Xfigure food()	HVPOSPPP
Xfigure food(-	KQNPUPPP
Xfigure measure	HPRPRSQP
Xfigure unknown2	TSOPKPPP
Xfilled chatter	JONPYPPP
Xfilled food()	PMMPWPPP
Xfinely chatter	LPVPNPPP
Xfinely detail	NPOPTPPP
Xfinished chatter	TNPPNPPP
Xfinished food(-	NRPPPPPP
Xfirst chatter	UMPPOPPP
Xfood #0.003	TOOPNPOP
Xfood #0.02	TPOPLOSO
Xfood #01	POPOMNVO
Xfood #01size	OPOPNNWP
Xfood #02	ROOONOUO
Xfood #02size	OOPPNMXP
Xfood #03	TOOOLPSO
Xfood #04	QOQPJMXP
Xfood #05	UNPOLOTN
Xfood #exact	ROOOOJST
Xfood #unit	POOONOXO
Xfood #w0	NPSOMNQT
Xfood #w1	UPPPMOOQ
Xfood #w1size	PPNPNNWP
Xfood #w3	TPPOOMRP
Xfood #w4	VOOOOOOP
Xfood #x1	OOOPMPWP
Xfood #x2	MOOONOXO
Xfood chatter	VNTONNNO
Xfood chatter()	VPQOMOOO
Xfood chatter(-	TNTOMPOO
Xfood chatter--	NOLOZOOO
Xfood detail	SPTRKONO
Xfood detail()	MNYOOOOO
Xfood detail(-	ORWPLOOO
Xfood figure	VMRONPOO
Xfood food()	QVWPNKLL
Xfood food(-	NZXNLLMM
Xfood food-)	OTUNSMMM
Xfood food1	RNVOOONO
Xfood food2	QQTRMONO
Xfood food3	SNWPNONN
Xfood measure	POQQJPVQ
Xfood measure()	SNNOPOSP
Xfood measure(-	QQVOLOOO
Xfood measure--	POOPTPPP
Xfood milk(-	PTPPLPPP
Xfood seller	YLRONOOO
Xfood unknown--	TOMPRPOP
Xfood unknown1	ZQKOOOOO
Xfood unknown2	YPTPGOOO
Xfood unknown3	UOVQKNNN
Xfood1 a	TPPPSJOP
Xfood1 food()	TKTNPPPP
Xfood1 food(-	THUPOPPP
Xfood1 food1	TRQNRMNN
Xfood1 food2	SLNOUPPP
Xfood1 measure	QPOPWNMP
Xfood2 #01	MPPPPVMP
Xfood2 #w0	TPPPPPLP
Xfood2 a	PPPPTLPP
Xfood2 detail	QNPPRPPP
Xfood2 food()	SLPPRPPP
Xfood2 food1	MNRPTPPP
Xfood2 food2	UOUNPMNN
Xfood2 food3	LNTPSPPP
Xfood2 measure	PPPPTPNP
Xfood2 unknown1	KPPPVPPP
Xfood3 #02	LPPPTULP
Xfood3 #exact	NPPPRLUO
Xfood3 #unit	PPPPOKWP
Xfood3 #w2	MOOPVQNP
Xfood3 detail()	PLOPUPPP
Xfood3 detail(-	OKVPPPPP
Xfood3 food()	NPTQNPPP
Xfood3 food(-	RLRPQPPP
Xfood3 food2	URJPPPPP
Xfood3 food3	QPTNUMNN
Xfood3 measure	NOOPWRIR
Xfor a	LPPPPUPP
Xfor detail	ZINPPPPP
Xfor detail(-	OXJPPPPP
Xfor food(-	LWPNQPPP
Xfor food2	SJWPMPPP
Xfor unknown2	WNOPNPPP
Xfor unknown3	XHPPPPPP
Xforgot food()	TLPPPPPP
Xfridge food()	NUOPOPPP
Xfrom chatter	EPTPXPPP
Xfrom detail	PPLPVPPP
Xfrom food()	RQKPSPPP
Xgarden food()	OTNQNPPP
Xgirl chatter(-	TLPPPPPP
Xgoing food()	UMPPOPPP
Xgot #w1	JPPPPPVP
Xgot a	MPPPPTPP
Xgot chatter	YMOPLPPP
Xgot food(-	IXPPPPPP
Xgrabbed a	KPPPPUPP
Xgraze chatter	LTPPPPPP
Xgs chatter	HXPPPPPP
Xgs food()	OOUPMPPP
Xgujju chatter	LTPPPPPP
Xgujju food()	PMUPNPPP
Xgym food()	UKPPPPPP
Xhad #01	KPPPPQTP
Xhad #03	LPPPPRSP
Xhad #unit	NOPPPSLU
Xhad #w0	LPPPPOPU
Xhad #w1	HPPPPQWP
Xhad a	GPPPPYPP
Xhad aunit	HOPPPXPS
Xhad chatter	XNOPLPPP
Xhad detail	TPNPNPPP
Xhad food()	D_NPQPPP
Xhad food(-	IYNPQPPP
Xhad measure	KOQPPUOP
Xhad unknown3	WLPPNPPP
Xhalmeoni food()	KUPPPPPP
Xharajuku food()	POVPKPPP
Xhe a	WPPPPIPP
Xhe food()	WHOPRPPP
Xhis food()	MTPPPPPP
Xhong chatter	KUPPPPPP
Xi #01	IPPPPPWP
Xi #02	KPPPPQUP
Xi #exact	MOPOPYNO
Xi #unit	LNOOOURP
Xi #w2	NNOOPRUO
Xi #w3	NOPPPVOO
Xi a	JPPPPTSP
Xi asize	GPPPORYP
Xi chatter	aMOOIOOO
Xi detail	ZMNOOOOO
Xi detail()	ZJPONOOO
Xi detail(-	NXNORNOO
Xi energy	OPPPPSSL
Xi food()	JXOQRNOO
Xi food(-	J\`JOQNOO
Xi food-)	RNOOVOOO
Xi food1	ZMMOOOOO
Xi food2	YKNOROOO
Xi measure()	ONPPOUOP
Xi unknown1	^MOOIOOO
Xi unknown2	cINOLNOO
Xi unknown3	\\LMONOOP
Xim a	UPPPPKPP
Xim chatter	SNPPOPPP
Xim food()	SNOPPPPP
Xindividual chatter	KPPPUPPP
Xinnocent chatter	KUPPPPPP
Xinside chatter	NUOPNPPP
Xit #exact	TPPPPISP
Xit food(-	JPVPPPPP
Xits food()	QOVPKPPP
Xjust a	LPPPPTPP
Xjust chatter	WONPMPPP
Xjust food()	MRSOOPPP
Xkind detail(-	POVPKPPP
Xkonbini chatter	LTPPPPPP
Xleft food()	TNMROPPP
Xlightly chatter	LPSPQPPP
Xlike #03	HPPPPRSS
Xlike a	QPPPPPPP
Xlike chatter	VOOPNPPP
Xliterally food()	OPWPJPPP
Xlondon chatter	JSPPSPPP
Xlondon food()	TMMPRPPP
Xlong detail	TPKPQPPP
Xlouisa chatter	KUPPPPPP
Xlunch #exact	OPPPPTNO
Xlunch #w0	SPSPPLNO
Xlunch a	IPPPPXPP
Xlunch aunit	MPPPOVPP
Xlunch chatter	NNRPSPPP
Xlunch chatter(-	MPNPUPPP
Xlunch detail(-	ONNPVPPP
Xlunch food()	OTINWPPP
Xlunch food(-	LSKOXOPP
Xlunch food-)	OONPUPPP
Xlunch food--	PLOPVPPP
Xlunch food1	RPOPOPPP
Xlunch food2	ROMPSPPP
Xlunch food3	OQOPRPPP
Xmade asize	SPPPPMPP
Xmade chatter	]FOPOPPP
Xmanner chatter	LUPPPPPP
Xmarigold chatter	KUPPPPPP
Xmaybe #w3	JPPPPRUP
Xmaybe #w4	KPPPPPVP
Xmeal #02	VPPPPKOP
Xmeal chatter	TNPPOPPP
Xmeal chatter(-	SNPPPPPP
Xmeasure #03	MPPPRTNP
Xmeasure #exact	OPPPPKRT
Xmeasure #unit	PRSPPNJS
Xmeasure #w0	QPTPPMPP
Xmeasure chatter(-	PSSPJPPP
Xmeasure detail	IPVROPPP
Xmeasure detail()	ONVPLPPP
Xmeasure food()	QLTOQPPP
Xmeasure food(-	RKTPPPPP
Xmeasure measure	SORNMQNQ
Xmeasure measure()	OVQOMNOQ
Xmeasure measure(-	NZTOLMNO
Xmeasure measure--	NOOOWOOO
Xmeasure milk(-	OMOPVPOP
Xmeasure milk-)	PNPPUPOP
Xmeasure unknown1	VOOPMPPP
Xmeasure unknown2	TPOPNPPP
Xmeasure unknown3	KOPOWPPP
Xmilk detail	MPRPRPPP
Xmilk milk()	NUPPOOPP
Xmilk milk(-	NYOPLOPP
Xmom chatter	UKPPPPPP
Xmom food(-	KUOPQPPP
Xmorning food()	SNRPMPPP
Xmostly food()	NLWPPPPP
Xmtr chatter	LTPPPPPP
Xmum chatter	TLPPPPPP
Xmy #exact	IPPPPWQO
Xmy aunit	IPPPPYPP
Xmy chatter	_INOLOPP
Xmy chatter(-	VLPPNPPP
Xmy detail()	XIPPPPPP
Xmy measure	XOPPOLOP
Xmy unknown2	YJOPOPPP
Xneed food()	UNMPPPPP
Xnew food()	QLPPSPPP
Xnice detail	PKUPPPPP
Xnow food()	UMOPPPPP
Xoffice food()	NSRPNPPP
Xoffice food(-	LXOPMPPP
Xold food()	RKTPOPPP
Xonly a	JPPPPVPP
Xonly food()	MTPPPPPP
Xordered food(-	LTPPPPPP
Xout food()	ULPPPPPP
Xpacked food()	OOOPTPPP
Xpan chatter	ITUPNPPP
Xpeel chatter	KPSPRPPP
Xperfect food(-	PMSPPPPP
Xperiod #01	UPPPPKPP
Xpicked a	JPPPPVPP
Xpicked chatter	KOSPSPPP
Xpopped chatter	KOOPWPPP
Xpost #exact	RPPPPNPP
Xpost food()	LWMPQPPP
Xpre chatter	IQOPXPPP
Xpre detail	NPMPUPPP
Xpre food()	KVMPSPPP
Xprepared chatter	KPRRSPPP
Xpub chatter	ISVPNPPP
Xquick #05	KOPPPPPU
Xready chatter	GQRPWPPP
Xroughly chatter	MOUPOPPP
Xsaffola chatter	LTPPPPPP
Xsay food()	TLPPPPPP
Xseller #02	OPPPXLNP
Xseller #03	KPPPQPUP
Xseller #unit	OPQPRIWO
Xseller #w0	PPOPOOVM
Xseller #w2	OORPWLMP
Xseller a	LPPPYMOP
Xseller chatter	AUSQVPPP
Xseller detail	HM[SNPOP
Xseller detail()	NMUPPPPP
Xseller detail(-	PQKPUPPP
Xseller detail--	ROUPKPPP
Xseller food()	NMTNTOOO
Xseller food-)	OPKPWPPP
Xseller food1	NNNPWPPP
Xseller food2	JTPPSPPP
Xseller food3	PMPPUPOP
Xseller measure	JNQOQPXO
Xseller measure()	OOPPUPOP
Xseller measure(-	OIQPWPPP
Xseller seller	QROORNOO
Xseller seller(-	PZPOMMOO
Xseller unknown1	FPXPSPPP
Xseller unknown2	GPOP[PPP
Xseller unknown3	KKMQ\\POP
Xsingle chatter	JOUPRPPP
Xsingle measure	LPPPPSQP
Xskin chatter	KPRPSPPP
Xsnack #01	UPPPPKPP
Xsnack chatter	[HOPOPPP
Xsnack food()	JYSPKPPP
Xsome chatter	XMNPOPPP
Xsome detail()	LUOPPPPP
Xsome detail(-	PTMPPPPP
Xsome food()	H\\OMQPPP
Xsome food(-	MWMPOPPP
Xstole #02	KPPPPUPP
Xstole #03	KPPPPUPP
Xstole chatter	ULPPOPPP
Xstore #unit	PPPPOLUP
Xstreet food()	MMVPPPPP
Xsunday food()	LUPPPPPP
Xsuper food()	PNWPKPPP
Xsuper measure()	VOPPNOPO
Xtable #03	TPPPPLPP
Xtake a	TPPPPMPP
Xtake aunit	TPPPPLPP
Xthat a	\\PPPPDPP
Xthat food()	UISOPPPP
Xthere #w1	UPPPPLPP
Xthere a	TPPPPLPP
Xthere food()	IXPNQPPP
Xthere food(-	MTPPPPPP
Xthere food2	JVPPPPPP
Xthey food()	UMPOPPPP
Xthi #unit	PPPPPRNP
Xthi a	IPPPPWPP
Xthi food2	WLNPPPPP
Xthought food()	VKPPPPPP
Xthrew chatter	UONPMPPP
Xto detail	WIPPPPPP
Xtonight a	LPPPPUPP
Xtonight food()	MWNOPPPP
Xtonight food1	MRPPRPPP
Xtonight unknown3	TLPPPPPP
Xtoo food()	VJPPQPPP
Xuh a	KPPPPUPP
Xuh chatter	UNOPOPPP
Xum #w1	RPPPOSLP
Xum a	JPPPPVPP
Xum chatter	VNNPOPPP
Xum food()	HWRPOPPP
Xuncle chatter	JTPPRPPP
Xunknown1 #02	IPPPPTSP
Xunknown1 #03	WPPPPJPP
Xunknown1 #w0	VPNPPOMP
Xunknown1 a	SPPPRLPP
Xunknown1 aunit	UPPPPIRP
Xunknown1 detail	POMQUPPP
Xunknown1 detail(-	WKMQPPPP
Xunknown1 food()	^JKNQOOO
Xunknown1 food(-	VJMRQPPP
Xunknown1 unknown1	]NNNPMNN
Xunknown2 #exact	TPPPPLQP
Xunknown2 a	UPPPPLPP
Xunknown2 chatter	NONOWOPP
Xunknown2 detail	PMONVPPP
Xunknown2 detail(-	RQJPTPPP
Xunknown2 energy	UPPPPOQL
Xunknown2 food()	VHRROOPP
Xunknown2 food(-	XIQPOPPP
Xunknown2 measure	UROPRJOP
Xunknown2 seller	QOPPPPPP
Xunknown2 unknown2	ZOSNNLNN
Xunknown3 #02	PPRPOKTP
Xunknown3 #unit	NOOPOOXM
Xunknown3 #w0	RPOPOOSO
Xunknown3 #w3	TPPPPLPP
Xunknown3 a	TPPPPOOP
Xunknown3 asize	VPPPPJPP
Xunknown3 chatter	MQNRRPPP
Xunknown3 detail	VKHPXPPP
Xunknown3 energy	WPPPPKPN
Xunknown3 food()	QLUOQPPP
Xunknown3 food(-	RLSPPPPP
Xunknown3 food2	PMVOOOOO
Xunknown3 unknown2	NORPRPPP
Xunknown3 unknown3	QXRNNLNN
Xwalked energy	UPPPPPPL
Xwanted food()	TLPPPPPP
Xwas food()	UKPPPPPP
Xwashed chatter	KPWPOPPP
Xwe chatter	VNOPNPPP
Xwe food()	KZMOPPPP
Xwe food(-	JVPPPPPP
Xweek #02	XPPPPHPP
Xwent chatter	TNPPOPPP
Xwhen detail	>bOPRPPP
Xwhen food()	IVKOYOPP
Xwhen food(-	MRMPUPPP
Xwhen food-)	OOMPVPPP
Xwhen food1	KROPTPPP
Xwhen food2	GWMPVPPP
Xwhich chatter	YONOMOOO
Xwhipped chatter	KQRPSPPP
Xwork a	TPPPPLPP
Xyou food()	NOVONPPP
Yabout #04	GPPPPSVP
Yabout #w4	KPPPPRTP
Yabout aunit	LPPPPPQS
Yabout chatter	WONPMPPP
Yabout food(-	VKPPPPPP
Yactual food()	UQNLPPPP
Yactually #w2	KPPPPPUP
Yadded a	KPPPPVPP
Yadded detail	LSNPSPPP
Yadded food()	PVLOOPPP
Yaffair food()	LTRPOPPP
Yafter #w2	VPOPPOKP
Yafter food()	TTIPOPPP
Yafter food3	TPMPPPPP
Yafter unknown3	UOOOOPPP
Yafternoon food(-	PNNPSPPP
Yah food-)	PPVPJPPP
Yall food()	TPLORPPP
Yam food()	IXPPPPPP
Yamul food()	PKNPWPPP
Yany chatter	KPPTQPPP
Yany food()	JOPWPPPP
Yapprox energy	PPPPPPLT
Yare #w2	TPPPPMOP
Yare food()	XJOOPPPP
Yaround #w3	VPPPPOMP
Yaround detail	KPVPOPPP
Yaround food()	MMXONPPP
Yas food()	YIUOJPPP
Yat #01	SOPPPRLP
Yat #03	VPOPPOMP
Yat #w2	UPPPPNNP
Yat chatter	RLOPTPPP
Yat detail	VOOPMPPP
Yat detail(-	VKPPPPPP
Yat energy	MPPPPPXK
Yat food()	[RKNMOOO
Yat food(-	[HOPOPPP
Yat food-)	UNPPMPPP
Yat food3	XOMPNPPP
Yat measure	WOOPROKO
Yat unknown2	TOOPOPPP
Yat unknown3	TRNOOOOO
Yate #0/00	OPPPPPKW
Yate #01	LPPPPPTP
Yate #02	JPPPPRUP
Yate #unit	SPPPPNTL
Yate chatter	VQTOGOOO
Yate detail	PPUPKPPP
Yate detail()	ULTPJPPP
Yate detail(-	SLSPOPPP
Yate food()	MYNONOPP
Yate food2	QOUPKPPP
Yate measure	LNQPOURP
Yate unknown1	XOPPKPPP
Yate unknown2	YNNPKPPP
Yate unknown3	TNPPPPPP
Yaunty food()	UMNPPPPP
Ybad food()	VMOOPPPP
Ybase detail	WPLPNPPP
Ybase food()	ONYOKPPP
Ybe food()	SMPPPPPP
Ybefore food()	TQMOOPPP
Ybetween detail(-	PMTPOPPP
Ybf food()	NUPPNPPP
Ybirthday food()	KQPPTPPP
Yblue food()	PNMPVPPP
Ybone #exact	PPPPPLUP
Ybone food(-	ONMPWPPP
Yboth detail	KPUPPPPP
Yboth measure	KPPPOPWP
Ybother food()	WNLPPPPP
Ybought a	WPPPPIPP
Ybought food()	TNOPPPPP
Ybreak #01	MPPPPUNP
Ybreak food()	NURPKPPP
Ybreakfast chatter	VPOPLPPP
Ybreakfast detail	MUNPQPPP
Ybreakfast detail(-	POTPOPPP
Ybreakfast food()	LSVPLPPP
Ybreakfast food-)	QNNPTPPP
Ybrought a	IPPPPXPP
Ybrought food(-	MVNPPPPP
Ybrunch food(-	OVPPLPPP
Ybuilt food()	OMUPPPPP
Ybuy food()	YNHPPPPP
Yby aunit	LPPPPTPP
Yby food()	RHVOPPPP
Yby food(-	VJPPPPPP
Yby food1	VMPPOPPP
Yby unknown2	TNOPPPPP
Ycafe #w0	UPNPPMOP
Ycafe food()	MNUOPPPP
Ycame food()	MUNRPPPP
Ycanteen food()	MZNPKPPP
Ycarb #exact	VPPPPKOP
Ycarb food()	PVMPMPPP
Yclass #w2	VPPPPMNP
Yclass a	LPPPPVNP
Ycombining food()	NPXMNPPP
Ycombo food()	PMZPJPPP
Ycombo food(-	PMYPJPPP
Ycombo food2	NPKPWPPP
Ycombo unknown3	NMYPMPPP
Ycomforting detail	VOLPNPPP
Ycomparing food()	VLOPPPPP
Ycomposed detail(-	PJVPPPPP
Yconsisted detail	YLNPMPPP
Yconsumed detail	NQTSJPPP
Yconsumed food()	OPUPLPPP
Ycooking food()	TMPPPPPP
Ycouch food()	UNNPPPPP
Ycovered food()	LMTPTPPP
Ycovered unknown2	KPRPSPPP
Ycrazy food()	PPMPTPPP
Yday #02	ZPPPPLKP
Yday #03	UPPPPLPP
Yday a	LPPPPUPP
Yday detail	RQMPPPPP
Yday food()	UOLPQPPP
Ydid food-)	PWPPJPPP
Ydinner #unit	RPPPPSKP
Ydinner detail(-	PVNPMPPP
Ydinner energy	NPPPPSLT
Ydinner food()	KWNPPPPP
Ydinner food2	TLOPQPPP
Ydipped detail	SOOPOPPP
Ydipped food()	IVQOQPPP
Ydipped food(-	OZGPPPPP
Ydirty food()	PMUPOPPP
Ydog food2	OPUPMPPP
Ydone food()	UNNPPPPP
Ydrank detail	RPUPJPPP
Ydrank food()	OPUPMPPP
Ydrank food2	WLNPOPPP
Ydrank measure	OSPPPNPP
Ydrink chatter(-	PKPPUPPP
Yduring food()	UNMPPPPP
Yeach detail	JOWPPPPP
Yeach food()	OWOOMPPP
Yeat food()	OKMRXPPP
Yeating a	LPPPNVPP
Yeating detail(-	SJSPOPPP
Yenergy food()	ONXPKPPP
Yenergy food2	MPOPVPPP
Yenergy unknown1	LPPPUPPP
Yenjoyed a	IPPPPWPP
Yenjoyed aunit	TPPPPMPP
Yenjoyed chatter	ONKPYPPP
Yenjoyed chatter(-	LWOPOPPP
Yenjoyed detail	QMMOWOPO
Yenjoyed food()	PLGO\`OOO
Yenjoyed food(-	KRKPZOPP
Yenjoyed food-)	ONMPWPPP
Yenjoyed food2	KTKOZOOO
Yenjoyed food3	LRNPVPPP
Yenjoyed measure	LRQPTONP
Yenjoyed unknown1	IOOPZPPP
Yenjoyed unknown2	ZLOPNPPP
Yevery measure	SPPPSOLP
Yeverything food()	MPOPUPPP
Yfast unknown3	ROOPPPPP
Yfilled chatter(-	ONVONPPP
Yfilled food()	MNROVOOO
Yfilled food(-	OLRPTPPP
Yfilled food2	MNSPSPPP
Yfilled unknown3	JORPWPPP
Yfilling food()	POJPWPPP
Yfinely detail	NONPUPPP
Yfinish food()	MOOTPPPP
Yfood food()	LVPPOPPP
Yfood food(-	OTNPPPPP
Yfor #01	VPPPPKOP
Yfor #w1	TPPPPPLP
Yfor chatter	[ONOKPOP
Yfor detail	JUNPSPPP
Yfor food()	UMOOPPPP
Yfor food2	WOOOMPPP
Yfor measure	TPPPPPMP
Yfrench detail	PPMPTPPP
Yfridge food()	LVPPOPPP
Yfrom #02	LPPPPVOP
Yfrom #exact	OPPPPWKP
Yfrom #unit	MPOPPVKS
Yfrom #w0	KPOPPNWR
Yfrom #w1	OPPPPTNP
Yfrom a	VPPPPLOP
Yfrom aunit	SPOPPSKO
Yfrom detail(-	QJWPPPPP
Yfrom food()	UD\\NNPOP
Yfrom food(-	UGVPOPPP
Yfrom food3	SLTOPPOP
Yfrom measure	YPOOQOKM
Yfrom seller	UOOOOPOO
Yfryer food()	NROPRPPP
Yfull food()	NLXOPPPP
Yfull measure	JPPPOQWP
Ygarden detail	TLPPPPPP
Ygarden food()	OTKPRPPP
Ygarden unknown1	KPPPUPPP
Ygardenia food(-	PVNPLPPP
Ygive a	TPPPPLPP
Ygive food()	UMNPPPPP
Ygoing food()	XLNPNPPP
Ygot #w1	NPPPPPRP
Ygot food(-	OUNPPPPP
Ygot unknown1	VPPPJPPP
Ygrabbed a	OPPPPRPP
Ygujju food()	PMUPNPPP
Ygym food()	JZMPPPPP
Yhad #01	JPPPPQRS
Yhad #02	KPPPPOUR
Yhad #03	IPPPPSTP
Yhad #exact	NPPPOSRO
Yhad #w0	LPOPPPXN
Yhad #w2	UMOOOPRO
Yhad #w3	NOPPOPTP
Yhad a	KOPPPTSP
Yhad chatter	URQOMOOO
Yhad chatter(-	UMQOPOOO
Yhad detail	ORUONOOO
Yhad detail()	TKQPRPPP
Yhad detail(-	QXIORNOO
Yhad energy	OPPPOVRJ
Yhad food()	KXTONNOO
Yhad food(-	PWNOOOOO
Yhad food-)	PMOOXOOO
Yhad food1	RONOSOPO
Yhad food2	NUOOQOOO
Yhad measure	JQPORQUN
Yhad unknown1	\\OOOIOOO
Yhad unknown2	VOOPNOPO
Yhad unknown3	YJNPPPPP
Yhand food()	MSOPRPPP
Yhappy food()	PMSPQPPP
Yharajuku food()	POVPKPPP
Yhas food()	PJWPPPPP
Yhas food(-	OOSOOPPP
Yhave #w2	LPPPPPTP
Yhave food()	UJNTOPPP
Yhaving food()	VKPPPPPP
Yhim a	TPPPPLPP
Yhold food()	LOMXPPPP
Yhold food(-	PNNUNPPP
Yhome food2	ONVPNPPP
Yhotel food()	PUMPNPPP
Yhovi food()	PWOPKPPP
Yhow food()	UNNPPPPP
Yi #exact	MPPPPVNP
Yi chatter	ZOOPJOPP
Yi detail	UNQONOPO
Yi food()	PROPPPPP
Yi food(-	OTPOOPPP
Yi food2	WNOPNPPP
Yi unknown2	VNQPNOPP
Yi unknown3	VNOPNPPP
Yim a	VPPPOKPP
Yim food()	UNOOPPPP
Yincluded food()	OMUPPPPP
Yinto detail	QJVPPPPP
Yinto figure	JPPPWPPP
Yinto measure	PPOPXOLO
Yinto unknown1	KPPPVPPP
Yinto unknown3	JOSPTPPP
Yis a	UPPPSIPP
Yis chatter	TPPPLPPP
Yis detail(-	SHVPPPPP
Yis energy	MPPPPPTO
Yis food()	RIWOPPPP
Yit detail	QULPNPPP
Yit food()	NXLPOPPP
Yit food(-	OWKPOPPP
Yit measure	LPPPQPTO
Yits detail	MOUPPPPP
Yits food()	TMOPPPPP
Yizakaya food()	MUNPPPPP
Yjeonju food3	OPNPTPPP
Yjump chatter	LPPPTPPP
Yjust #w1	NPPPPOTP
Yjust #w2	NPPPPMVP
Yjust a	LPPPPUPP
Yjust detail()	LTPPPPPP
Yjust food()	LP^OIPPP
Yka food()	VMOPNPPP
Ykerala food(-	PTPPLPPP
Ykid food(-	LTPPPPPP
Ykind detail(-	POWPJPPP
Yknow food()	NOVONPPP
Ylate #exact	PPPPPMTP
Ylate chatter	KPPPUPPP
Ylater a	KPPPPVOP
Yleft #w0	SPNPPNNS
Yleft aunit	WPPPPMMP
Yleg detail	OPSRLPPP
Yleg food()	PVLPOPPP
Yless detail	PPJPVPPP
Ylike #03	IPPPPRSR
Ylike #04	JPPPPPVP
Ylike #w3	IPPPPUSP
Ylike a	XPPPPGQP
Ylike detail(-	UKPPPPPP
Ylike food()	[KMOOPPP
Ylike food2	ULOPOPPP
Ylist food()	[MIPPPPP
Yliterally food()	OOUPMPPP
Ylog a	KPPPPUPP
Ylondon detail	NNWPNPPP
Ylondon food(-	PJVPQPPP
Ylong detail	SOKPRPPP
Ylong food2	MOOPUPPP
Ylunch #exact	WPPPPHQP
Ylunch food()	M_KOLPPP
Ylunch food2	TOOPOPPP
Ylunch unknown3	UOOPMPPP
Ymade #unit	QPOPPULO
Ymade asize	SPPPPMPP
Ymade chatter	XNMPNPPP
Ymade detail	OMXPNPPP
Ymade detail(-	NOUPPPPP
Ymade food()	HQ\\OMOPP
Ymade food(-	HSVPPPPP
Ymade unknown3	KSQPRPPP
Ymake food(-	VJPPPPPP
Ymaking food()	YJOOOPPP
Ymate food-)	PPVPJPPP
Ymaybe #w3	LPPPPRRP
Ymaybe #w4	MPPPPPTP
Yme #02	KPPPPVPP
Yme #exact	TPPPPPLP
Ymeal #02	VPPPPKPP
Ymeal detail	WJRPMPPP
Ymeal energy	NPPPPOOT
Ymeal food(-	OPZPIPPP
Ymeal food-)	PNNPUPPP
Ymean food()	MMWPPPPP
Ymeaning food()	PJVPPPPP
Ymicrowave detail	KRPPTPPP
Ymicrowave food()	PNMPUPPP
Yminute food()	OKNPXPPP
Ymix detail	OOLPVPPP
Ymix food()	NPKPWPPP
Ymom chatter	MPPPSPPP
Ymore food()	QWIORPPP
Ymorning a	LPPPPWNP
Ymorning food(-	PRNPPPPP
Ymostly food()	KNXOPPPP
Ymum food()	JVPPPPPP
Ymy #02	QPPPPMSP
Ymy chatter	UNOPOPPP
Ymy detail(-	NVLPPPPP
Ymy food()	RSMOQPPP
Ymy food(-	NVNPPPPP
Ymy food2	UNOOOOPP
Ymy food3	WNNPOPPP
Ymy measure	VOOPPPKP
Ymy measure()	SPPPPMPP
Ymy unknown2	UOOPNOPP
Ymyself aunit	LPPPPUPP
Ymyself detail	UKPPQPPP
Ynature food()	SKSPPPPP
Ynear food()	UNNOPPPP
Yneck food()	ONNPTPPP
Ynew food()	TLMPTPPP
Ynibbled aunit	MPPPPSPP
Ynight #unit	PPPPPLTP
Ynight food()	NYMPMPPP
Ynight food2	MWNPOPPP
Yno #01	RPPOYKKP
Yno #02	TPPOVJMP
Yno #exact	OPPPPXKN
Yno chatter(-	ONPSPPPP
Yno detail	OONZJPPP
Yno detail(-	QMKWPPPP
Yno food()	KJK_RPOO
Yno food(-	THLXQPPP
Yno food-)	QNOOTPPP
Yno food2	HROZOPPP
Yno food3	HONWSPPP
Yno measure	KPNSQPUM
Yno unknown3	GOOVVPPP
Ynormal measure	NPSPOPPP
Ynot #w1	TPPPPPLP
Ynot detail	VPKOPPPP
Ynot detail(-	PLPPUPPP
Ynot food()	YOJMRPPP
Ynow #w0	UPPPPPLO
Ynow food()	VOMPOPPP
Yoff a	UPPPPLPP
Yoff energy	TPPPPPQK
Yoff food()	QMMTPPPP
Yokay food()	NVOPOPPP
Yold food()	PNRPQPPP
Yonly #w0	NPNPPRVM
Yonly a	LPPPPTPP
Yonly food()	OVNPNPPP
Yordered detail	UKPPPPPP
Yordered food(-	MVPPNPPP
Yother #w0	UPPPRPKN
Yout detail	RMQPPPPP
Yout food()	THPVOPPP
Yout measure	VPPPPPKP
Yover a	MPPPPSPP
Yover chatter	RPOPPPPP
Yover detail	WNMPOPPP
Yover food()	JXSMOPPP
Yover unknown3	KRTPPPPP
Yown food()	LRSPPPPP
Ypan food2	VPOPMPPP
Ypaper food()	LPUOPPPP
Ypassed food()	UMOPOPPP
Ypast #w2	UPPPPPKP
Yper measure	VPPPPPKP
Yperfect food(-	PMSPPPPP
Ypersonal food()	OPUPLPPP
Ypick food(-	PKZPKPPP
Ypiping detail	UMOPOPPP
Ypm food()	KWPOOPPP
Ypopped chatter	LNOPWPPP
Ypost food()	PSIPTPPP
Ypower food()	PLPPTPPP
Ypre detail	NPMPUPPP
Yprep food()	PJTPRPPP
Yprepared a	LPPPPTPP
Yprepared food()	OMTPQPPP
Yproblem measure	OPPPLOVP
Yproper food()	PNLPVPPP
Ypub chatter	LPVPNPPP
Yquaker detail	OOMPUPPP
Yquaker food(-	PMOPUPPP
Yquick #05	KOPPPPPU
Yquitting food()	UNPOOPPP
Yreading food()	XLNPPPPP
Yready chatter	KPPPUPPP
Yready detail	OPMPUPPP
Yready detail(-	PWKPNPPP
Yround food()	MPSPQPPP
Ysaid #exact	KPPPPUPP
Ysavored food()	NTNPPPPP
Ysay food()	QPOPPPPP
Ysecond food()	NWMPNPPP
Ysee food()	PTMPOPPP
Ysee food1	LPUPOPPP
Ysent food()	JVPPPPPP
Yset detail(-	PLUPOPPP
Yset food()	OI_PHPPP
Yset food(-	PNYPJPPP
Yshare food()	OLWPNPPP
Yshell #02	OPPPONTP
Ysince detail	TONPPPPP
Ysince food()	UNPPMPPP
Ysingle food(-	NWNPNPPP
Ysingle food2	JYOPOPPP
Ysingle measure	IPPPPQVP
Ysipped detail	VLPPOPPP
Ysized measure	KOOPOXPP
Yslow food()	KTSOOPPP
Ysmothered food()	SMKPUPPP
Ysnack #01	UPPPPKPP
Ysnack food()	I_ROGPPP
Ysnacked chatter	LRTPNPPP
Ysnacked detail	NSNPQPPP
Ysome detail()	LUOPPPPP
Ysome detail(-	PTMPPPPP
Ysome food()	IXRNOPPP
Ysorry #02	KPPPPPUP
Yspecial food()	PMYPKPPP
Yspread detail	JSTPOPPP
Ystall #04	TPPPPPMP
Ystart food()	JYMPPPPP
Ystirred food()	PKWPNPPP
Ystole #02	KPPPPUPP
Ystole #03	KPPPPUPP
Ystore #unit	PPPPOLUP
Ystreet food()	MPTPPPPP
Ystrength food()	PMNPVPPP
Ysuch a	WPPPPIPP
Ysunday food()	PLVPOPPP
Ysuper food()	PNWPKPPP
Ysuper measure()	VOPPNOPO
Ytable #03	TPPPPLPP
Ytake #03	NPPPUPMP
Ytekka food()	PMVPNPPP
Ytemple #01	MPPPPMVP
Ythan food()	WKOPPPPP
Ythanksgiving food()	OQUPLPPP
Ythat #w1	UPPPPMMP
Ythat a	VPPPPKPP
Ythat detail	JPTPRPPP
Ythere a	TPPPPLPP
Yto asize	KPPPPWOP
Yto aunit	KPPPPRTP
Yto detail	VKOPPPPP
Yto food()	WLMROPPP
Yto food(-	UQLPOPPP
Yto food3	RLSPNPPP
Yto unknown2	UOOPNPPP
Ytoday food()	SUJPOPPP
Ytoo detail	SPNPOPPP
Ytook #w1	LPPPPQUP
Ytopped food(-	OVLPOPPP
Ytopped food2	OTKPRPPP
Ytown #01	PPPPTMPP
Ytown detail(-	PKPPUPPP
Ytried a	VPPPPJPP
Ytype food1	KPOPWPPP
Yuh a	JPPPPWPP
Yuh detail	OLUPPPPP
Yuh food()	NRRPNPPP
Yum chatter	UOOPOPPP
Yum food()	HYTOMPPP
Yundefined #0.002	XNOONOOP
Yundefined #0.003	XNOPNOOP
Yundefined #0.004	WNPPMOPP
Yundefined #0.03	XMOPOOOP
Yundefined #0.04	VMPPONPP
Yundefined #0/00	OLPOMVRP
Yundefined #0/000	[MOPNMOO
Yundefined #0/00size	NNPPMTTP
Yundefined #00	TOOOOQOO
Yundefined #01	RNOOMSTP
Yundefined #01size	NMOONTUO
Yundefined #02	SOOONSPP
Yundefined #02size	NNOOMUTO
Yundefined #03	QOOONURO
Yundefined #03size	NMOPNVSP
Yundefined #exact	QMMNMTTR
Yundefined #unit	PNNNMUTP
Yundefined #w1size	PPNPNNWP
Yundefined #x1	OMOPMSVP
Yundefined #x2	ONOOMOYO
Yundefined #x3	OOPPNPVP
Yundefined a	TNOOPROO
Yundefined aexact	QMPPLWOP
Yundefined asize	UMOONRQO
Yundefined aunit	ULNONTQO
Yundefined chatter	QTSNQLMN
Yundefined chatter()	QVTOMMNO
Yundefined chatter(-	O\\SMNLMN
Yundefined chatter--	NNQOYONO
Yundefined detail	QUSOQLMM
Yundefined detail()	IWVNTMNN
Yundefined detail(-	L[UMPLMM
Yundefined detail--	NNTNXNNN
Yundefined energy	QLOONPRT
Yundefined figure	SSPOONOO
Yundefined food()	OZWLQKLL
Yundefined food(-	N\\TMPLMM
Yundefined food-)	NSSNXMMM
Yundefined food--	OTPNXMMN
Yundefined food1	VRSNNMNN
Yundefined food2	OTYMOMMM
Yundefined food3	RUUMPLMN
Yundefined measure	QMQMNSPQ
Yundefined measure(-	NXTONMNN
Yundefined measure-)	MNNPTSPP
Yundefined measure--	NNMO[OOO
Yundefined milk()	MYOOOOOO
Yundefined milk(-	NXNOQOOO
Yundefined milk-)	OMOPVOOP
Yundefined seller	RTPOPMNO
Yundefined seller()	H\\PPONPP
Yundefined seller(-	P\\QNLLNN
Yundefined unknown1	VPPORMNN
Yundefined unknown2	LTUOSMNO
Yundefined unknown3	RXRNPLMM
Yunder a	NPPPPRPP
Yunder food2	UMPPOPPP
Yup aunit	LPPPPTPP
Yup chatter	ZNOPJPPP
Yup food-)	OLOPXPPP
Yup food2	VNNPPPPP
Yuse food()	LNRTPPPP
Yusual food()	KRXPLPPP
Ywalk food()	TNLPSPPP
Ywanted food()	VJPPPPPP
Ywas #02	KPPPPSRP
Ywas #exact	NPPPPOTO
Ywas asize	MOPPPUOP
Ywas chatter	UKMOUOOO
Ywas detail	RNOOTOOO
Ywas detail(-	MTMOUOOO
Ywas food()	JQPOYOOO
Ywas food(-	HQROWOOO
Ywas food-)	NNNPWPOP
Ywas food--	PLOPVPPP
Ywas food1	SNNPRPPP
Ywas food2	SLMOVOOO
Ywas food3	LPNPWPPP
Ywas measure	PPQOVOLO
Ywas unknown1	MOOPWPPP
Ywas unknown2	]MKONOOO
Ywatched food()	VJOPPPPP
Ywatching food()	WOKPPPPP
Yweighed detail	IPXPPPPP
Ywell #w0	MPPPPOVN
Ywent food()	UMNPPPPP
Ywere detail	UKPPPPPP
Ywere food()	IVTOMPPP
Ywhile food()	XNLOOPPP
Ywithout chatter	OOOTOPPP
Ywithout detail	LPLUSPPP
Ywithout detail(-	OOLWPPPP
Ywithout food()	GMJdOPPP
Ywithout food(-	NLLZQPPP
Ywithout food2	IPOVRPPP
Ywork food()	OTTOJPPP
Yworth a	SPPPPMPP
Ywrapped food()	OLWPNPPP
Yyour food()	VNMPPPPP
Zabout a	WPPPPJPP
Zabout aunit	UPPPPKPP
Zabout detail	TPNPNPPP
Zabout food()	MUQPOPPP
Zactually a	YPPPPGPP
Zadded aunit	VPPPPJPP
Zadded chatter	JPOOXPPP
Zadded detail	JSJP[OOO
Zadded food()	LMIQ^PPP
Zadded food2	MOKPZPPP
Zadded unknown1	MOPPUPPP
Zafter a	MPPPPRRP
Zafter chatter	UNOPNPPP
Zafter food()	PWOOLOPP
Zafter food(-	OTPPNOPP
Zafter food2	PQMPSPPP
Zagain food()	URLPNPPP
Zair #02	NPPPPMVP
Zair food()	MQNTPPPP
Zair food(-	PULPOPPP
Zair unknown3	ULOPPPPP
Zall a	WPPPPJPP
Zall energy	OPPPPNLX
Zall food()	QOOPSPPP
Zall food2	RNTPMPPP
Zalready food()	OKVPPPPP
Zalso food()	JUSPOPPP
Zaltogether #unit	NPPPPONV
Zaltogether food()	NWPPKPPP
Zam detail	PPUPKPPP
Zam figure	WKPPOOPP
Zam unknown3	TLPPPPPP
Zanyway a	VPPPPJPP
Zare food()	XJOPOPPP
Zaround a	JPPPPVPP
Zaround food()	JTSPOPPP
Zas chatter	UNSPLPPP
Zas detail	MPRPRPPP
Zas detail()	WLNPOPPP
Zas unknown2	TPMPPPPP
Zat #02	LOPPNWPP
Zat #03	LOPPRTOP
Zat #05	TMPPPOPP
Zat #w1	JPPPPURP
Zat #w2	LNPPOQTS
Zat #w3	TPPPPPMP
Zat a	JPPPPVPP
Zat chatter(-	KTSPOPPP
Zat detail	OOUPOOPP
Zat detail(-	NXOONOPP
Zat energy	QPPPPMOS
Zat figure	TNPPOOPP
Zat food()	OVQNOOOO
Zat food(-	QSOOOOOO
Zat food2	MSNPRPPP
Zat measure	KPPPTRPO
Zat unknown1	SMSPNOPP
Zat unknown2	RPOPPOPP
Zate a	XPPPPHPP
Zate aunit	VSPPPGPP
Zate detail	SMQPOPPP
Zate food()	VLQOPOPP
Zate measure	SRTPQLKO
Zate unknown2	ULPPPOPP
Zbad #w2	VPPPPLOP
Zbasically food()	MOUPOPPP
Zbc food()	KUPROPPP
Zbeach food1	KUPPPPPP
Zbeach unknown3	UNOPOPPP
Zbecause food()	FWPTPPPP
Zbeen food()	MPTPPPPP
Zbefore food()	NSVPKPPP
Zbefore food(-	OUMPPPPP
Zbefore unknown3	KTOPRPPP
Zbetween a	IPPPPWPP
Zbetween food()	MJZPPPPP
Zblended food()	MMQPUPPP
Zbone food()	KTOPSPPP
Zboth #w0	PPPPPOMT
Zboth a	LPPPPUOP
Zboth food()	UMPOOPPP
Zbreakfast #02	SOPPPOOP
Zbreakfast energy	OOPPPMPV
Zbrought food()	UKPPPPPP
Zbuffet detail	KUPPPPPP
Zby unknown3	YIPPOPPP
Zcafe #exact	PPPPRTJP
Zcafe a	GPPPPZOP
Zcafe food()	OXOPLPPP
Zcame food()	ZGOPPPPP
Zcar food()	MUNPPPPP
Zcarb detail	SNPPPPPP
Zcombo #unit	POPPUPMP
Zcombo food()	KUPPPPPP
Zcooking food()	POPPRPPP
Zcounter food()	VJPPPPPP
Zcut chatter	SLOPSPPP
Zday #01	SPPPPLQP
Zday #02	WPPPPHQP
Zday #03	SPPPSLNP
Zday #05	VLPPPNPP
Zday detail	WLMPPPPP
Zday food()	UKRPOPPP
Zday food2	UOLPPPPP
Zday measure	UPOPONOP
Zday unknown1	TPPPMPPP
Zday unknown2	UONPOPPP
Zday unknown3	TNPPNPPP
Zdeal #01	VPPPPKPP
Zdecadent a	JPPPPVPP
Zdinner chatter	TQPPKPPP
Zdinner chatter()	UNOPNPPP
Zdinner chatter(-	LTPPPPPP
Zdinner detail	QMSPOPPP
Zdipped food()	LQTPOPPP
Zdipping food()	OWKPOPPP
Zdo food2	TLPPPPPP
Zdone food2	UKPPPPPP
Zdone unknown3	SMPPPPPP
Zdont aunit	KPPPPUPP
Zdown #exact	XPPPPMMP
Zdrank a	WPPPPIPP
Zdrink chatter	KPPPUPPP
Zdrink food()	OOONVPPP
Zdunked food()	JSRPQPPP
Zeach #exact	OPPPPH\\N
Zeach a	LPPPPTPP
Zeach chatter	WMOPNPPP
Zeasy food()	OVOPLPPP
Zeaten detail	NQSRMPPP
Zeaten food()	WNNPOPPP
Zeaten food2	NPMPUPPP
Zeating food()	XIPPPPPP
Zepisode a	UPPPPKPP
Zepisode measure	OPOPPOVN
Zer food()	PNNPTPPP
Zeverything a	KPPPVOPP
Zeverything measure	PUPPPKPP
Zfilled #02	LNPPPTSP
Zfilled #w0	PPOPSLNU
Zfilled a	KPPPPUPP
Zfilled food()	MOTPQPPP
Zfilled food2	JUQPRPPP
Zfilm a	UPPPPLPP
Zfilm food()	UKPPPPPP
Zfine food()	LUPPOPPP
Zflatmate food()	UKPPPPPP
Zflight #03	TPPPPMPP
Zfor #02	TOPPORLP
Zfor #w0	QPPPSLQP
Zfor chatter	SMMNVOPP
Zfor detail	RLJOZOPP
Zfor energy	NPPPOMRT
Zfor food()	PTNNSOOO
Zfor food(-	SNNOSOPP
Zfor food-)	ROMPTOPP
Zfor food2	OPOPSOPP
Zfor food3	KVKOXOOO
Zfor measure	PRNPWLNO
Zfor measure(-	OSMPRPPP
Zfor unknown2	ULPPPOPP
Zfor unknown3	VLPPPPPP
Zfriend #w0	PPPPOOMV
Zfriend food()	KVPPOPPP
Zfrom #02	KOPPPRUP
Zfrom #04	RRPPPLPP
Zfrom #w2	LOPPPUOP
Zfrom #w3	LMPPPXOP
Zfrom a	GPPPO\\OP
Zfrom detail	YUMPFPPP
Zfrom detail(-	QLQPRPPP
Zfrom food()	LROOVOOP
Zfrom food(-	NNSPSOPP
Zfrom food1	TPPPMPPP
Zfrom food3	ONSPQPPP
Zfrom measure	OMTPQQOP
Zfrom unknown2	OTPPMPPP
Zfrom unknown3	TNPPOPPP
Zfryer chatter	MTPPOPPP
Zfull #w0	RSPPPKPP
Zfull food()	JVPPPPPP
Zgirl food()	VKPPPPPP
Zgo #01	OPPPPULP
Zgo a	MPPPSPOP
Zgood #02	JPPPPVPP
Zgot a	YPPPPGPP
Zgot chatter	WMOPMPPP
Zgot food2	VLOPPPPP
Zguy food3	LTPPPPPP
Zhad #unit	ZPPPPMKO
Zhad a	VPPPPJPP
Zhad chatter	^LNOJOOO
Zhad detail	VISPOPPP
Zhad energy	TPPPPPPM
Zhad food()	SQROMOPP
Zhad food(-	TLSPNPPP
Zhad food2	VNONPPPP
Zhad food3	WLPPNPPP
Zhad measure	[OOPLLOP
Zhad seller	[IOPNOPP
Zhad unknown1	SNPPPPPP
Zhad unknown3	WKPPPOPP
Zhand #02	NOPPTSMP
Zhand food(-	PULPPPPP
Zhearty a	MPPPPSPP
Zhearty food()	PPUPLPPP
Zher #w0	OPPPPVMN
Zher food()	ZJNPOPPP
Zhis #02	LPPPPTPP
Zhome chatter	UNOPNPPP
Zhonestly a	VPPPPJPP
Zhour figure	MUPPOPPP
Zhouse food()	VMNPPPPP
Zhumble aunit	VPPPPJPP
Zhungover a	VPPPPJPP
Zi #01	TPPPPLPP
Zi #w0	MOOPOWMQ
Zi #w1	VPPPPMOP
Zi a	_PPPP@QP
Zi asize	VPPPPKPP
Zi aunit	ZPPPPGPP
Zi chatter	^IOONOOO
Zi food()	SRPONOPP
Zi food(-	TJPPRPPP
Zi food1	LTOPRPPP
Zi measure	RSOPNLRP
Zi measure()	VPPPPLOP
Zi unknown1	UMPPNPPP
Zi unknown3	ZHPOPPPP
Zinnocent a	MPPPPSPP
Zinside detail(-	OMWPNPPP
Zinside food()	KI]QOOPP
Zinside food(-	OHXPRPPP
Zinside food-)	PPMPTPPP
Zinto chatter	OPVPLPPP
Zinto detail	RPRPMPPP
Zinto food()	JPWPPPPP
Zinto food1	LOVPOPPP
Zis food()	VLNPPPPP
Zis food(-	[FOPPPPP
Zis food1	SOPPNPPP
Zis food2	UMNPPPPP
Zish #03	UPPPOLPP
Zish #05	JNOPPOSV
Zisnt chatter	LTPPPPPP
Zit #0/00	MPOOONXO
Zit #w0	LPOPPOUQ
Zit chatter	VOPOLPOP
Zit food()	JMVQSOPP
Zit food(-	OOWPLPPP
Zit measure	UOPPPMOP
Zits chatter	TNPPOPPP
Zjust chatter	VNPNNPPP
Zjust food(-	ULPPPPPP
Zka food(-	PWMPLPPP
Zkind food()	QMXPKPPP
Zkind food3	VPLPOPPP
Zlate food()	MTTPLPPP
Zlater detail	TMOPPPPP
Zlater food()	LVNPPPPP
Zleft a	WPPPPIPP
Zleft energy	WPPPPNPK
Zleft food()	TQRNLPPP
Zlike #w2	OLPPPUPP
Zlike a	JPPPPWPP
Zlike aunit	KPPPPWOP
Zlike detail	TLPPPPPP
Zlike food()	MXOPMPPP
Zlike food1	TLPPPPPP
Zlike food2	SLPQPPPP
Zlike measure	VMPPPNPP
Zlike unknown2	TOOPNPPP
Zload #02	SPPPPMPP
Zlol food()	ROPMRPPP
Zlol measure	TOPPPNOP
Zlong food(-	OLWPNPPP
Zlong food-)	PNLPWPPP
Zlot a	TPPPPIRP
Zlunch a	XPPPPIPP
Zlunch chatter	ZGPPPPPP
Zlunch chatter()	RNPPPPPP
Zlunch energy	NPPPPNPU
Zlunch food()	OWPPKPPP
Zlunch food3	UPMPOPPP
Zlunch unknown3	TNOPOPPP
Zlurpak detail	MPVPMPPP
Zmade #w2	OKPPPVPP
Zmade chatter	PMLPVPPP
Zmade detail	TQNPMPPP
Zmade detail()	SMPPPPPP
Zmade food2	TMPPPPPP
Zmade unknown3	UMPPNPPP
Zmaking food()	TLPPPPPP
Zmasti unknown1	LPPPUPPP
Zme detail	WLNPPPPP
Zme food()	VJSPNPPP
Zmeal #unit	PSPPSMMP
Zmeal detail	KSLPVPPP
Zmeal food1	LTPPPPPP
Zmiddle food()	OKWPOPPP
Zminute figure	KSPPSPPP
Zmom chatter	LPTPQPPP
Zmoment a	SPPPPMPP
Zmore #02	UOPPPNOP
Zmore #w2	RPPPPKUO
Zmore food()	LWNPPPPP
Zmorning #01	UPPPPNMP
Zmorning food()	MURPMPPP
Zmum aunit	ROPPPOPP
Zmy #01	TPPPPNOP
Zmy aunit	SOPPPMQP
Zmy chatter	WNOPMPPP
Zmy food()	XLOOOPPP
Zmy food1	XMPPMPPP
Zmy food2	YKOPNPPP
Zmy measure	LNRPQWLP
Zmy unknown1	VOPPLPPP
Zmy unknown2	TNRPNPPP
Zmy unknown3	VNPPMPPP
Znana unknown3	JVPPPPPP
Zneeded food()	UKPPPPPP
Znew chatter	SMPPPPPP
Znew food()	PUOPLPPP
Znight food()	YHQPOPPP
Znormal a	MPPPPPTP
Znothing detail	NLWPPPPP
Znothing food()	MRUPMPPP
Znow #w0	NPPPPOUO
Zoff a	LPPPPTPP
Zoff detail	WKOPOPPP
Zoff food()	IWQPPPPP
Zold chatter	JPWPPPPP
Zonly #02	SPPPPHUP
Zonly detail	MQSPPPPP
Zonly food()	PNUOOPPP
Zonly food(-	MTPPPPPP
Zonly food2	LMWPQPPP
Zordered food()	VJPPPPPP
Zother food()	MQIPZPPP
Zother unknown1	MPPPTPPP
Zour food()	WJPPPPPP
Zout chatter	TOPPNPPP
Zout detail	VOMPOPPP
Zout food(-	VKPPPPPP
Zout unknown2	TOOPOPPP
Zoutside detail	TLPPPPPP
Zoutside food(-	TITPPPPP
Zoven a	SPPPPMPP
Zoven food()	WOKPOPPP
Zover #w3	LPPPPUOP
Zover detail(-	OLWPOPPP
Zover food()	MMVPRPPP
Zover food-)	PNLPVPPP
Zover unknown3	JTRPRPPP
Zpacked unknown2	KPVPPPPP
Zpalm a	KPPPPUPP
Zpan food()	OULPPPPP
Zpan measure	LVPPPOPP
Zparty chatter	QMPPRPPP
Zpm #01	VPPPPNLP
Zpm #02	LSPPPNTP
Zpm figure	VLOPQOOP
Zpm food()	MTSONPPP
Zpod #w2	YPPPPGPP
Zpod food()	SMSPNPPP
Zprasad food()	OQTPLPPP
Zprep chatter	WPPPIPPP
Zprep chatter(-	TLPPPPPP
Zquick a	UPPPPKPP
Zready energy	OPPPPVNM
Zready food()	OKPPVPPP
Zremoved food2	MPUPOPPP
Zremoved unknown2	KPUPPPPP
Zrest #w0	LPOPPPVN
Zrich detail	PNNPTPPP
Zride unknown2	ITPPSPPP
Zroad unknown3	WMNPNPPP
Zroom chatter	KPVPPPPP
Zrun food()	ZHPQNPPP
Zsat food()	VQLPMPPP
Zsay unknown3	TLOPPPPP
Zsecond a	JPPPPSTP
Zsecond food()	MXMPNPPP
Zshe food()	KUPPPPPP
Zshell detail	KSSPOPPP
Zshell food()	LOUPOPPP
Zshop food()	WOLPNPPP
Zsingle a	FPPPQYPP
Zsingle chatter	KSPPQPPP
Zsize food()	OOUPMPPP
Zsize food1	SPPPNPPP
Zsize food3	VPNPKPPP
Zsize measure	MPNPOPWP
Zsized food()	WIPPPPPP
Zskin detail	KUPPPPPP
Zsnack a	TPPPPLPP
Zsnack chatter	VMOPOPPP
Zsnack energy	PPPPPLPU
Zsome a	KPPPPRSP
Zsome food()	PUNPOPPP
Zsome unknown3	VONPNPPP
Zsorry #02	WPPPPIPP
Zsorry #exact	WPPPPMLP
Zsorry #w2	UPPPPLOP
Zspread food()	OXKPOPPP
Zstall chatter	UOPPLPPP
Zstall detail	KVOPPPPP
Zstop #02	VPPPPMMP
Zstreet food()	ZNLPMPPP
Zstyle chatter	QOTPLPPP
Zstyle detail	LOMPYPPP
Zstyle food()	OMKPZPPP
Zstyle food-)	WOPPKPPP
Zstyle food2	LPNPWPPP
Zstyle food3	PPNOTOOO
Zteam measure	TPOPOOOP
Zthat a	UPPPPKPP
Zthat aunit	WPPPPJPP
Zthat food(-	LTPPPPPP
Zthem #02	NPPPPOTP
Zthi #02	TPPPPLPP
Zthi #exact	TPPPPLPP
Zthi chatter	VOOPMPPP
Zthing food(-	PKVPNPPP
Zthing measure	KPOPNPXP
Zthough food()	LSRQNPPP
Zthrough detail	UOMPPPPP
Zthrough food()	KQUPPPPP
Ztill a	VPPPPKPP
Ztime #w0	VPPPPLNP
Zto a	SPPPPNPP
Zto food()	QUNOOOPP
Zto food1	UQOPMPPP
Zto measure	RQRPQMNP
Zto unknown1	YNOPLOPP
Ztoday #04	TOPPPNPP
Ztoday chatter	UNSPKPPP
Ztoday detail	TQLPOPPP
Ztoday food()	RKPSQPPP
Ztogether food()	OJYPNPPP
Ztoo a	KPPPPWOP
Ztoo food()	OXKPPPPP
Ztook food3	VKPPPPPP
Ztop food2	KRUPNPPP
Ztopped chatter	KTPPQPPP
Ztopping a	UPPPPLPP
Ztopping food()	KSSNPPPP
Ztopping food3	LPTPPPPP
Ztotal #exact	OPPPPMMW
Ztown chatter	HXPPPPPP
Ztrain food()	TLTPLPPP
Ztreat asize	SPPPPMPP
Ztuesday food()	VJPPPPPP
Ztype detail(-	PPIPWPPP
Ztype food()	MNLPYPPP
Ztype food1	MPOPVPPP
Zundefined #0,0005	XNOPMOOP
Zundefined #0,02	MJPPPZPP
Zundefined #0.002	WNNOOOOP
Zundefined #0.003	WNOPNOOP
Zundefined #0.004	WNPPMOOP
Zundefined #0.02	TIOOLVSO
Zundefined #0.03	XMOPOOOP
Zundefined #0/00	LLNOMVUS
Zundefined #0/000	WOOPONOP
Zundefined #0/00size	NNPPMTTP
Zundefined #01	MMNNOWSP
Zundefined #01size	MNOONUUO
Zundefined #02	IPNNPYSP
Zundefined #02size	NNOOMTUO
Zundefined #03	KPNOOXRO
Zundefined #03size	PMOPOWOP
Zundefined #exact	OMMNMXUO
Zundefined #unit	MNNNLWWO
Zundefined #w0	PMNNNTSQ
Zundefined #w1	NNNOOTUO
Zundefined #w1size	NNNONTVO
Zundefined #w2	KTONOTRN
Zundefined #w2size	NOOOOTSP
Zundefined #w5	XMOOPOOP
Zundefined #x1	OOOPMPWP
Zundefined #x2	MOOONOWR
Zundefined #x3	OOPPNPVP
Zundefined a	GNNNPbNO
Zundefined aexact	LLOOP[OO
Zundefined asize	JMPONZSO
Zundefined aunit	MLMNM]RP
Zundefined chatter	PUROTMLM
Zundefined chatter()	NZUNLMMN
Zundefined chatter(-	P[QOOLMM
Zundefined chatter--	QLQOXNNO
Zundefined detail	QTWOPLLM
Zundefined detail()	RRVMQMMM
Zundefined detail(-	K^UNOLLM
Zundefined detail--	NNRNZMNN
Zundefined energy	NMOONVTP
Zundefined figure	TQNOQOOO
Zundefined food()	G_YNRKKL
Zundefined food(-	J_UNQKLL
Zundefined food-)	NTRMZMLM
Zundefined food--	NRPM\\MMM
Zundefined food1	OUSNSMMN
Zundefined food2	OUUNRMLM
Zundefined food3	LWWNRLLM
Zundefined measure	LMPMQWRO
Zundefined measure(-	NZTNNMNN
Zundefined measure-)	KNNPTUPP
Zundefined measure--	NNNO\\ONO
Zundefined milk()	LWNOSOOO
Zundefined milk(-	NWNOROOO
Zundefined milk-)	OMOPVOOP
Zundefined seller	WPPOOMNO
Zundefined seller(-	N\\RNMMNN
Zundefined unknown1	RUNNTNMN
Zundefined unknown2	SRQNUMMN
Zundefined unknown3	OYSOQLLM
Zunder food()	PKVPQPPP
Zup chatter	TNSPKPPP
Zup detail	ZMJPOPPP
Zup food2	TWLPKPPP
Zup measure	MPPPTPPP
Zus #03	TOPPPMPP
Zvery aunit	NPPPOUNP
Zvery chatter	SPPPNPPP
Zvery food()	MWOPNPPP
Zwait food()	UNMPQPPP
Zwaiting a	QPPPPOPP
Zwalk a	VPPPPJPP
Zwas #0.02	TNPPPOPP
Zwas a	IPPPPWPP
Zwas aunit	WPPPPIPP
Zwas chatter	XNOPLPPP
Zwas food()	STKPOPPP
Zwas unknown1	VPPPLPPP
Zwas unknown2	VONPMPPP
Zwas unknown3	ULPPPPPP
Zway #w0	ONPPPTPO
Zway a	JPPPPWPP
Zway detail	UKPPPPPP
Zway food()	LUNPQPPP
Zway food2	OQTPMPPP
Zwe a	XPPPPHPP
Zwe unknown3	LQPPTPPP
Zweek figure	SMPPPPPP
Zweighing a	UPPPPKPP
Zweighing measure	VPOPNPOO
Zweight detail	MOXPLPPP
Zwell a	^PPPPBPP
Zwere #w0	VPOPONNP
Zwere #w2	OKPPPVPP
Zwhich #w1	UPPPPKOP
Zwhich chatter	FQOPZPPP
Zwhich detail	HTFOaOOO
Zwhich detail(-	ONMPWPPP
Zwhich food()	KMHOcOOO
Zwhich food(-	OLMPZPPP
Zwhich food-)	PNPPTPPP
Zwhich food--	PMOPVOPP
Zwhich food1	LONPXPPP
Zwhich food2	IVMOVOPP
Zwhich food3	JUNOUOOO
Zwhich unknown1	KPPPUPPP
Zwhile aunit	NPPPPQRP
Zwhile food()	MTPPOPPP
Zwhile food(-	TNRPMPPP
Zwhile food-)	PMPPUPPP
Zwork food3	TOOPNPPP
Zworth a	MPPPPTPP
Zworth energy	OPPPPWPK
Zwrapped food()	KMXPQPPP
Zwrapped food(-	PJWPPPPP
Zyum food()	PVMPMPPP
[0 false #0,0005	WOOPMPOP
[0 false #0.003	VOOPNPOP
[0 false #0.004	TPPPMPPP
[0 false #0/00	MNPONOWR
[0 false #0/000	WOOONPOO
[0 false #01	QOPOPLVP
[0 false #01size	NPPPNMYP
[0 false #02size	OOOPONVP
[0 false #03	RPOORMQP
[0 false #04	UOOOLRRO
[0 false #exact	NOOONIXV
[0 false #unit	OMQOOPPU
[0 false #w0	MNNOPKTY
[0 false #w1	QOOOPKXO
[0 false #w2	PMOOMLYS
[0 false #w3	SOOOPLUO
[0 false #w5	RLOOOWNO
[0 false a	POOOPLVP
[0 false asize	ROROOJUP
[0 false aunit	QNOOOLVR
[0 false chatter	WNSPQNMN
[0 false chatter()	WOQONONO
[0 false detail	OKVRSNMN
[0 false detail()	TQOOQONO
[0 false energy	NNOOMIT\\
[0 false figure	[PONLONN
[0 false food()	TXOOPMLM
[0 false food-)	PSRNUNMN
[0 false food1	UNOOSONN
[0 false food2	SSNPTNMN
[0 false food3	WPOOSNMN
[0 false measure	RMRONJUR
[0 false measure()	LPQNQMUR
[0 false seller	VRMOQONO
[0 false unknown1	XNPNRNNN
[0 false unknown2	PPUOROMN
[0 false unknown3	YOQPNNMN
[0 true #01	WPPPONNP
[0 true #02	VOPPPJRP
[0 true #03	[PPPOJMP
[0 true #04	YOOOONLO
[0 true #exact	[PPPOLKP
[0 true #unit	UOSPOIRO
[0 true #w0	UOPOONIV
[0 true #w1	SPPPPNNR
[0 true #w2	VOOPPMNQ
[0 true #w3	RNPPNPSP
[0 true aunit	WOPPOLPP
[0 true chatter	]MNNNNNO
[0 true detail	SMUOPOOO
[0 true detail()	LRUPNPPP
[0 true energy	IOPPOGX[
[0 true figure	VMOPOPOP
[0 true food()	I[NNTNOO
[0 true food-)	NPOOXOOO
[0 true food1	WLMOSOOO
[0 true food3	QPNOTOOO
[0 true measure	YORONMON
[0 true seller	TQQOMOOO
[0 true unknown1	VOOOPOOO
[0 true unknown2	YOJOPOOO
[0 true unknown3	YRLONOOO
[1 false #0,02	MJPPPZPP
[1 false #0.02	RJPPPTRP
[1 false #0/00	PNOPNZLO
[1 false #01	OOOOPXLP
[1 false #02	NPPOQTNO
[1 false #02size	ONPPPVOP
[1 false #03	JPOOPWPO
[1 false #04	KOQORTQO
[1 false #05	UMPOTOMN
[1 false #exact	NNOOSXLO
[1 false #unit	MONOM\\OO
[1 false #w0	NQSOOWMM
[1 false #w0size	NNPPNXOO
[1 false #w1	MNOOOYOO
[1 false #w2	NOPOPXNN
[1 false #w2size	PNPPOVNP
[1 false #w3	NPOOPWMO
[1 false #w4	MOPPOVOP
[1 false a	SONOOUNO
[1 false aexact	NMPPOWPP
[1 false asize	LNOON]MO
[1 false aunit	OMNNN_NN
[1 false chatter	XOQMQNNN
[1 false chatter()	PRSONOOO
[1 false chatter(-	QSRPQMNN
[1 false chatter--	QNOOVOOO
[1 false detail	TSONTMMN
[1 false detail()	OSSNSMNN
[1 false detail(-	MXSOSMMM
[1 false energy	SOOOP^JG
[1 false figure	LSPPSOOP
[1 false food()	NUUNRMMM
[1 false food(-	MXROTLMM
[1 false food-)	NTPOTNNN
[1 false food--	NUQNTNNN
[1 false food1	STRNNNNN
[1 false food2	ROUNSMNN
[1 false food3	NRYNNNNN
[1 false measure	LQPNO[MN
[1 false measure()	MPOONYOO
[1 false measure(-	MSSOSNNO
[1 false measure--	NNOOXOOO
[1 false milk()	MWNOROOO
[1 false milk-)	OMOPVOOP
[1 false seller	MTQOROOO
[1 false seller(-	MVSONOOO
[1 false unknown1	XQPNMNNN
[1 false unknown2	YOONPNNN
[1 false unknown3	MPUOTNOO
[1 true #0/00	SNOPOPOR
[1 true #00	VMPPONPP
[1 true #01	RPOONMUO
[1 true #02	YNOPQIQO
[1 true #03	VMOONMSO
[1 true #04	SOPORMQO
[1 true #05	\\IOOOKSO
[1 true #exact	VNOOMGZO
[1 true #unit	SMNOPI\\N
[1 true #w0	VNNOPKUO
[1 true #w1	[OPPOKNP
[1 true #w2	UQNPPLPO
[1 true #w3	TPPPRLOP
[1 true #w4	WLPPPMPP
[1 true a	VOPPPLQP
[1 true aunit	VPPOOITP
[1 true chatter	\\MNNQMNN
[1 true detail	VORONNOO
[1 true detail()	XMNOQOOO
[1 true detail(-	NVRNQNOO
[1 true detail--	OSMOTOOO
[1 true energy	VOOPOMUL
[1 true figure	ZHPPQNPP
[1 true food()	RWQMQMNN
[1 true food(-	MYQNPNNN
[1 true food-)	QMSNUNNN
[1 true food--	PNPOUOOO
[1 true food1	WLQORNOO
[1 true food2	TNONTNOO
[1 true food3	UPPOPNOO
[1 true measure	TNPOSNON
[1 true measure()	TQOOPNNO
[1 true measure(-	LUSONOOO
[1 true unknown1	YNPOONOO
[1 true unknown2	ZNQONMOO
[1 true unknown3	UPPNPNOO
[2 false #01	NPPPSTKP
[2 false #02	LQOONTTO
[2 false #03	KPPPPUQP
[2 false #exact	MOOPRXKO
[2 false #unit	QRNOOULO
[2 false #w0	KONPOZRN
[2 false #w1	VOPPOSJP
[2 false #w2	LTOPPRPO
[2 false a	POPPPTNP
[2 false aunit	QNOPNTPO
[2 false chatter	XNPOONOO
[2 false chatter()	MTRPONPP
[2 false chatter(-	MXPOPNOO
[2 false detail	WPPONOOO
[2 false detail()	SMTOPNOO
[2 false detail(-	OOXNONOO
[2 false energy	OORPRTJO
[2 false figure	LUOPQOPP
[2 false food()	MM\\NQNOO
[2 false food(-	PSXNLNOO
[2 false food-)	OPIP\\OOO
[2 false food1	RQPOPOOO
[2 false food2	OPUOOOOO
[2 false food3	NRSOQOOO
[2 false measure	QQMOQVNN
[2 false measure()	SLOPNVOO
[2 false measure(-	QRTOLOOO
[2 false seller	LVPPPOPP
[2 false unknown2	RRPOOOOO
[2 true #0.02	VLPPPOPP
[2 true #01size	PNPPPVMP
[2 true #02size	OPOPOSPP
[2 true #exact	NOOOMTUN
[2 true #unit	MPNONTVO
[2 true #w1	MOOPPWMP
[2 true #w2	SNOOPVLO
[2 true #w2size	MOPPPUOP
[2 true #w3	JNPPQUSP
[2 true a	UOPPOOOP
[2 true aunit	OOOOOYMO
[2 true chatter	XNPOONOO
[2 true chatter(-	TUOOMNOO
[2 true detail	TROOOOOO
[2 true detail()	UMSONOOO
[2 true detail(-	RUPONNOO
[2 true detail--	OOQOSOOO
[2 true energy	OPOOPOXL
[2 true food()	ROUNPNOO
[2 true food(-	RTRNONNN
[2 true food-)	RLROUOOO
[2 true food--	SOMOUOOO
[2 true food1	ZKPONOOO
[2 true food2	ZLOONOOO
[2 true food3	VOMPQOPP
[2 true measure(-	RTOOOOOO
[2 true seller	TNOPOOPP
[2 true seller(-	LYOOOOOO
[2 true unknown1	UMOPROPP
[2 true unknown2	XMNOPNOO
[2 true unknown3	UONOROOO
[3 false #01	OPPPPXIP
[3 false #02	LSPPOXLP
[3 false #exact	OPPPPZHP
[3 false #unit	NNPPPUOP
[3 false a	HPPPRVPP
[3 false aunit	LPPPPUPP
[3 false chatter(-	NWPOOOOO
[3 false detail()	NPSPOPPP
[3 false detail(-	OWOOMOOO
[3 false food()	MPVPQOOO
[3 false food(-	MTVOMOOO
[3 false food-)	TIJP\\OPP
[3 false food--	ONMOYPOP
[3 false food1	FVVPOPPP
[3 false food2	RUOPKPPP
[3 false food3	LPRPTPOP
[3 false measure	OROPUQJP
[3 false measure()	QOOPUPMO
[3 false seller	JVSPNOPP
[3 false unknown2	UOOPNPPP
[3 false unknown3	MXNPPNPP
[3 true #01	NOPPOTQP
[3 true #02	LPPPOYNP
[3 true #exact	MOOOMZQN
[3 true #unit	NNOOOWPO
[3 true #w0	MONPOTTO
[3 true #w1	NOOPOWOP
[3 true #w2	LMPPP[NP
[3 true a	NOPPQTOP
[3 true aunit	LOPPPXOP
[3 true chatter	YLOPNOPP
[3 true detail	VMNPQOPP
[3 true detail(-	M\\ROIOOO
[3 true energy	PPPPOXNK
[3 true food()	RTROKOOO
[3 true food(-	RXROHOOO
[3 true food-)	PFMQ^OOO
[3 true food--	PKNOZOOO
[3 true measure()	NVPPQLPP
[3 true seller	UJRPPPPP
[3 true unknown2	\\IMPPOPO
\\#01   chicken	PLTPPPPP
\\#01   kimbap	SNOPPPPP
\\#01  ^ roll	TMPPOPPP
\\#01  and egg	RKSPPPPP
\\#01  comma milk	PLTPPPPP
\\#02   bacon	TNOPPPPP
\\#02   durian	WIPPPPPP
\\#02   easy	PQOPPPPP
\\#02   roll	PULPOPPP
\\#02   shrikhand	PMSPPPPP
\\#02  ^ date	PMSPPPPP
\\#02  ^ orange	QKTPPPPP
\\#02  and avocado	PRNPPPPP
\\#exact   honey	PLUPPPPP
\\#exact   milk	PNUPOPPP
\\#exact   pie	SMPPPPPP
\\#exact   protein	PMTPPPPP
\\#exact   pudding	VJOPPPPP
\\#exact   raisin	PIWPPPPP
\\#exact   sauce	OVKPPPPP
\\#exact   seed	OKVPPPPP
\\#exact   tomato	PULPPPPP
\\#exact   yogurt	PLUPPPPP
\\#exact  ^ arugula	PMSPPPPP
\\#exact  ^ oat	PNRPPPPP
\\#exact  ^ port	UKPPPPPP
\\#exact  ^ sugar	UMNPPPPP
\\#exact  and butter	PMSPPPPP
\\#exact  and tea	PTLPPPPP
\\#exact  comma egg	PQOPPPPP
\\#exact  comma water	PVLPPNPP
\\#unit   celery	SMPPPPPP
\\#unit   icecream	PMSPPPPP
\\#unit   sauce	PLUPOPPP
\\#unit  ^ cucumber	PMSPPPPP
\\#unit  ^ ranch	PLTPPPPP
\\#unit  ^ rice	PTMPPPPP
\\#unit  ^ vinaigrette	PKUPPPPP
\\#unit  and coffee	PLUPPPPP
\\#unit  and milk	PLUPPPPP
\\#unit  comma tomato	PSMPPPPP
\\#unit  with side	PRNPPPPP
\\#w0   kimbap	UKPPPPPP
\\#w0   sandwich	PLUPPPPP
\\#w0   tea	NMVPOPPP
\\#w0  ^ egg	PNRPPPPP
\\#w0  ^ lemonade	NMVOOPPP
\\#w0  ^ noodle	VOMNPPPP
\\#w0  ^ rice	QPLOTPPP
\\#w1   bun	OSOPOPPP
\\#w1   vada	PKUPPPPP
\\^   1	LTPPPPPP
\\^   after	KUPPPPPP
\\^   arrived	VJPPPPPP
\\^   at	JVPPPPPP
\\^   beer	UKPPPPPP
\\^   before	KUPPPPPP
\\^   bowl	IYPPOPPP
\\^   box	TLPPPPPP
\\^   breakfast	UKPPPPPP
\\^   cake	KUPPPPPP
\\^   char	SMPPPPPP
\\^   chicken	KVPPPPPP
\\^   consult	TLPPPPPP
\\^   day	TLPPPPPP
\\^   defrosting	SMPPPPPP
\\^   fashioned	KUPPPPPP
\\^   filled	JVPPPPPP
\\^   fish	PTPPPMPP
\\^   fog	UKPPPPPP
\\^   for	E[PPPPPP
\\^   hinge	SMPPPPPP
\\^   is	VJPPPPPP
\\^   late	LTPPPPPP
\\^   latte	MVPPOOPP
\\^   lunch	UKPPPPPP
\\^   milk	KVPPPPPP
\\^   nail	WIPPPPPP
\\^   needed	UKPPPPPP
\\^   night	UKPPPPPP
\\^   noodle	MVOPPOPP
\\^   out	KUPPPPPP
\\^   plan	TLPPPPPP
\\^   posture	UKPPPPPP
\\^   pox	UKPPPPPP
\\^   problem	VKPPPPPP
\\^   quinoa	MSPPPPPP
\\^   rice	LXOPPNPP
\\^   roll	KWPPPOPP
\\^   run	VJPPPPPP
\\^   salad	LUPPPPPP
\\^   sandwich	IWPPPPPP
\\^   set	KUPPPPPP
\\^   shake	LUPPPOPP
\\^   smoothy	MSPPPPPP
\\^   soup	KQPPPTPP
\\^   stuck	UKPPPPPP
\\^   sushi	XHPPPPPP
\\^   tea	ORPPPOPP
\\^   toast	LUPPPOPP
\\^   tuesday	SMPPPPPP
\\^   tutorial	TLPPPPPP
\\^   vista	UKPPPPPP
\\^   which	KUPPPPPP
\\^   while	KUPPPPPP
\\^   wrap	KVPPPPPP
\\^   x	JVPPPPPP
\\^   \u540e	TLPPPPPP
\\^  and i	VJPPPPPP
\\^  and jerry	WIPPPPPP
\\^  with cake	UKPPPPPP
\\^  with face	UKPPPPPP
\\^  with milk	KUPPPPPP
\\^  with sauce	LTPPPPPP
\\^  with springwater	PJVPPPPP
\\a   base	KNVPPPPP
\\a   bowl	RKSPPPPP
\\a   bun	MLYPOPPP
\\a   cheese	ULPPPPPP
\\a   espresso	PLUPPPPP
\\a   kimbap	TMPPPPPP
\\a   latte	NUOPOPPP
\\a   salad	OSNPPPPP
\\a   shell	LOUPPPPP
\\a   tortilla	PLUPPPPP
\\a  ^ bun	PLUPOPPP
\\a  ^ egg	OPQPPPPP
\\a  ^ roll	MNUPPPPP
\\a  and milk	PMSPPPPP
\\a  with bean	PTMPPPPP
\\a  with chutney	POQPPPPP
\\alcohol()   1	PLQPTPPP
\\alcohol()   wine	POUPLPPP
\\alcohol()  with soda	PPVPJPPP
\\alcohol() with and cracker	OTMPPPPP
\\alcohol-)   9%	PNTPNPPP
\\alcohol-)   seltzer	PNKPWPPP
\\alcohol-)  ^ water	PPLPTPPP
\\aunit   leaf	PSMPPPPP
\\aunit   syrup	OWKPPPPP
\\aunit   toast	MWMPPPPP
\\bean()   bowl	PKPPUPPP
\\bean()   oatmeal	PTPPMPPP
\\bean()   rice	PHRPWPPP
\\bean()   tahini	PVNPLPPP
\\bean(-  ^ sambal	PVPPJPPP
\\bean-)   rice	PVMPMPPP
\\bread()   2	PHPPXPPP
\\bread()   mayonnaise	PMTPPPPP
\\bread() comma  bun	PONPSPPP
\\bread() with and bacon	PMTPPPPP
\\bread() with and tomato	PLVPOPPP
\\bread(-  ^ butter	PVPPJPPP
\\bread-)   tea	PSOPMPPP
\\bread-)  ^ salad	PRPPNPPP
\\bread--   butter	PPTPLPPP
\\cafe()  ^ orange	PPLPTPPP
\\cafe()  ^ tea	PMPPTPPP
\\cafe() with ^ sugar	OSRPLPPP
\\cafe-)   flavored	PLWPMPPP
\\cafe-)   milk	PKRPSPPP
\\cafe-)  ^ banana	PTPPLPPP
\\cafe-) with  milk	PMVPNPPP
\\cafe-) with ^ soy	PLTPPPPP
\\cereal()   berry	OVNPLPPP
\\cereal()   white	PSPPMPPP
\\cereal() with  milk	PTLPPPPP
\\cereal() with  yogurt	PTMPOPPP
\\cereal(- with ^ water	POVPKPPP
\\cereal-) with  milk	PVKPOPPP
\\chatter   30	NVLPPPPP
\\chatter   bread	SMPPPPPP
\\chatter   bun	UKSPMPPP
\\chatter   chawal	KUPPPPPP
\\chatter   curry	LTPPPPPP
\\chatter   like	MTPPPPPP
\\chatter   oil	VOIPSPPP
\\chatter   packet	KRSPPPPP
\\chatter   pizza	VKRPMPPP
\\chatter   risotto	OUMPPPPP
\\chatter  ^ bacon	TMNQOPPP
\\chatter  ^ banana	VKOPPPPP
\\chatter  ^ butter	TKOOSPPP
\\chatter  ^ cheese	ONKSUPPP
\\chatter  ^ coffee	JWPPPPPP
\\chatter  ^ noodle	TPOMPPPP
\\chatter  ^ pastry	KOVPOPPP
\\chatter  and broccoli	KWOPPPPP
\\chatter  and onion	SLOPRPPP
\\chatter  and orange	TNNPPPPP
\\chatter  stop no	ULOOPPPP
\\chatter  with bean	LWOOPPPP
\\chatter  with it	KSOSPPPP
\\chatter  with rice	LRRPPPPP
\\chatter comma  1	NUNPPPPP
\\chatter with  egg	PVJPPPPP
\\chatter with  soup	PUKPPPPP
\\chatter with ^ egg	OLRPSPPP
\\chatter with and i	MUNPPPPP
\\cheese()   baguette	PMNPUPPP
\\cheese()   balsamic	PUOPLPPP
\\cheese()   olive	OSPPMPPP
\\cheese()   roll	PMPPSPPP
\\cheese()   salad	PIPPWPPP
\\cheese()   wrap	PLPPUPPP
\\cheese()  ^ salad	PJPPWPPP
\\cheese()  ^ tea	PTPPLPPP
\\cheese() and  salad	PMPPSPPP
\\cheese() comma  salad	PVKPPPPP
\\cheese-)   cheese	PJSPSPPP
\\cured()   cucumber	PTPPLPPP
\\cured()   juice	OUNPNPPP
\\cured()   sandwich	PMOPTPPP
\\cured()   tomato	PJQPUPPP
\\detail   20	PTPPLPPP
\\detail   5	PTMPNPPP
\\detail   bread	NOPPTPPP
\\detail   butter	PUMPOPPP
\\detail   cherry	KUPPPPPP
\\detail   cream	OVPOLPPP
\\detail   oil	PQLPSPPP
\\detail   ranch	PUPPKPPP
\\detail   rice	NMMPYPPP
\\detail   vegetable	OLPPVPPP
\\detail  ^ bread	TPPPMPPP
\\detail  and basil	PQNPQPPP
\\detail comma  date	RNPPPPPP
\\detail stop ^ milk	PKPPUPPP
\\detail with ^ oil	PNMPUPPP
\\detail with and margarine	PMNPUPPP
\\dish()   chutney	PTPPLPPP
\\dish()   egg	PPVPJPPP
\\dish()   had	PNTPNPPP
\\dish()   hoisin	PNMPUPPP
\\dish()   kimchi	PVLPNPPP
\\dish()   one	PKOPVPPP
\\dish()   onion	PPTPLPPP
\\dish()   parmesan	PVKPOPPP
\\dish()   rice	QSRPIPPP
\\dish()   roti	PUMPNPPP
\\dish()   sauce	PSSPJPPP
\\dish()   soup	PXKPMPPP
\\dish()   \u5269	VMPPMPPP
\\dish()  ^ salad	PVPPJPPP
\\dish() and  soup	PVOPKPPP
\\dish() comma  filled	POUPKPPP
\\dish() comma and pork	POMPTPPP
\\dish() comma and potato	POMPUPPP
\\dish() comma with bean	PPMPSPPP
\\dish() with  cake	PLUPOPPP
\\dish() with  dal	PLUPPPPP
\\dish() with  rice	PNSPOPPP
\\dish() with ^ custard	OLUPPPPP
\\dish() with and pepper	PMUPOPPP
\\dish() with comma cheese	PPJPVPPP
\\dish(-   bhaji	PUPPKPPP
\\dish(-   broccoli	QTPPKPPP
\\dish(-   curry	PUPPLPPP
\\dish(-   papad	PKPPUPPP
\\dish(-   rice	PMSPRPPP
\\dish(-   vegetable	PSSPKPPP
\\dish(-  ^ noodle	LTNPRPPP
\\dish(-  ^ omelette	PVPPJPPP
\\dish(-  ^ rice	PQSPMPPP
\\dish(- and  sauce	PUPPKPPP
\\dish(- and ^ mash	PLPPTPPP
\\dish(- and with gravy	PUPPLPPP
\\dish-)   bagel	PKOPVPPP
\\dish-)   bowl	PNNPUPPP
\\dish-)   char	UNOPNPPP
\\dish-)   curd	PUMPOPPP
\\dish-)   egg	PMUPNPPP
\\dish-)   half	PKVPOPPP
\\dish-)   milk	PTMPOPPP
\\dish-)   pork	OKXPNPPP
\\dish-)   raita	PTMPOPPP
\\dish-)   sauce	PNUPNPPP
\\dish-)   thoran	PUKPOPPP
\\dish-)   trimming	OPMPTPPP
\\dish-)  ^ beef	PPLPTPPP
\\dish-)  ^ chip	PJPPVPPP
\\dish-)  ^ ginger	PVNPLPPP
\\dish-)  with rice	PNUPMPPP
\\dish-) and  rice	PVPPKPPP
\\dish-) comma  curry	PMSPPPPP
\\dish-) comma  fried	PMSPPPPP
\\dish-) comma  rice	PIWPPPPP
\\dish-) comma and pork	PPLPTPPP
\\dish-) stop  her	VMOPOPPP
\\dish-) with  butter	PJVPPPPP
\\dish-) with  chicken	PLUPPPPP
\\dish-) with  dip	PTMPPPPP
\\dish-) with  meat	PSLPRPPP
\\dish-) with  poh	PLTPPPPP
\\dish-) with  sugar	PULPPPPP
\\dish-) with ^ rice	OPLPUPPP
\\dish-) with and carrot	PKVPPPPP
\\dish-) with and celery	PPSPMPPP
\\dish-) with and corn	PMSPPPPP
\\dish-) with and sauce	PKTPQPPP
\\dish-) with and side	PKVPPPPP
\\dish-) with and tomato	PKUPPPPP
\\dish--  ^ dry	PPSPMPPP
\\dish--  and coleslaw	PRPPNPPP
\\dish-- with  wing	PVNPLPPP
\\dish-- with and cheese	PTOPNPPP
\\dish-- with and tea	PUOPMPPP
\\drink()   soda	PPJPVPPP
\\drink-)   tea	PNPPRPPP
\\drink-)  ^ sweet	NOUPNPPP
\\egg()   rice	PULPOPPP
\\egg()   sauce	PSRPLPPP
\\egg()  ^ toast	PKPPUPPP
\\egg() and  bun	PJOPVPPP
\\egg() and ^ feta	PULPOPPP
\\egg() with and feta	PTMPPPPP
\\egg-)   congee	PLOPUPPP
\\egg-)  ^ toast	PTPPLPPP
\\fat()   tea	PTOPNPPP
\\fat()  ^ marmite	PTPPLPPP
\\fish()   bowl	PLPPSPPP
\\fish()   mayonnaise	PVOPKPPP
\\fish()   pasta	PLPPTPPP
\\fish()   tomato	PVMPMPPP
\\fish() and  roll	PLOPUPPP
\\fish() with  stuffing	PLOPUPPP
\\fish-) comma ^ papadum	PJVPPPPP
\\fish-) with and bean	PTMPPPPP
\\food1   onion	PPLPTPPP
\\food2  ^ vegetable	OOUPMPPP
\\food2 with  cheese	PRNPPPPP
\\food3   bar	PNMPVPPP
\\food3   bean	PVOPKPPP
\\food3   grape	LTOPQPPP
\\food3 with  milk	PUKPPPPP
\\fruit()   chocolate	PTPPLPPP
\\fruit()   oat	PLNPVPPP
\\fruit()   oatmeal	PJOPVPPP
\\fruit()   pudding	PMOPTPPP
\\fruit()   refresher	PLNPUPPP
\\fruit()   salad	PINPYPPP
\\fruit()   seed	PVLPNPPP
\\fruit()   seltzer	PMPPTPPP
\\fruit()   smoothy	PKLPYPPP
\\fruit()   tea	PIPPWPPP
\\fruit()   yakult	PUMPMPPP
\\fruit()  ^ almond	PWPPJPPP
\\fruit()  ^ jam	PLLPXPPP
\\fruit()  ^ lime	PKOPUPPP
\\fruit()  ^ mango	POMPTPPP
\\fruit()  ^ salsa	PMNPUPPP
\\fruit()  ^ sambar	PMPPSPPP
\\fruit()  ^ soda	PNMPVPPP
\\fruit()  ^ tea	OLPPUPPP
\\fruit-)   water	PTOPMPPP
\\grain()   dressing	PQLPSPPP
\\grain()   egg	PTPPLPPP
\\grain()   sauce	PTLPPPPP
\\grain()   soup	PUPPLPPP
\\grain()  ^ milk	PNMPUPPP
\\grain()  comma vegetable	PNMPVPPP
\\grain() and  salad	PTPPLPPP
\\grain() with  oil	PUMPNPPP
\\grain() with  sauce	PONPSPPP
\\grain() with ^ raisin	PMOPUPPP
\\grain-) and  soup	PVMPMPPP
\\grain-) with  sauce	PKMPYPPP
\\measure   chip	RRRPKPPP
\\measure  ^ bowl	NOOPNOQV
\\measure  ^ egg	PRKPSPPP
\\measure  comma water	PPPPPPPP
\\measure with ^ cheese	PLTPPPPP
\\meat()   avocado	PSMPPPPP
\\meat()   gravy	PTOPMPPP
\\meat()   passata	PTOPLPPP
\\meat()   potato	PUOPLPPP
\\meat()   salad	PLNPVPPP
\\meat()   sauce	PTPPMPPP
\\meat()   shrimp	PPRPNPPP
\\meat()   soup	PLPPUPPP
\\meat()   spinach	PVOPKPPP
\\meat()   stirfry	PNOPSPPP
\\meat()   wrap	PMOPUPPP
\\meat() and  roll	PLPPTPPP
\\meat() and  stew	PNLPVPPP
\\meat() and ^ rice	PIPPWPPP
\\meat() and with sauce	PLRPRPPP
\\meat(-   cheese	UOPPLPPP
\\meat-)   green	PUNPMPPP
\\meat-)   potato	PUPPKPPP
\\meat-) with  rice	PTMPOPPP
\\meat-) with and applesauce	PSNPPPPP
\\milk(-   honey	PVPPJPPP
\\milk-) and  syrup	PUKPPPPP
\\nut()   coffee	PNOPSPPP
\\nut()   milk	PKNPWPPP
\\nut()   rice	PKOPVPPP
\\nut()   salad	PKPPVPPP
\\nut()   sauce	PMNOWPPP
\\nut()   tea	PVPPJPPP
\\nut()  ^ broth	PPMPSPPP
\\nut() comma  roasted	PLTPPPPP
\\nut-)   latte	PMOPTPPP
\\nut-)   sandwich	PMPPSPPP
\\nut-)   tea	PTPPLPPP
\\nut-)   toast	PKLPYPPP
\\potato() comma  mashed	PNSPOPPP
\\potato-)   cheese	PTOPMPPP
\\potato-) with ^ egg	POUPLPPP
\\potato-) with ^ gravy	PTPPMPPP
\\potato-) with with dressing	PPJPVPPP
\\sandwich()  ^ pita	PNMPUPPP
\\sandwich() with  bean	PLUPPPPP
\\sandwich() with  bread	PPKPUPPP
\\sandwich(- with with onion	PPWPJPPP
\\sandwich-)   coffee	PUNPMPPP
\\sandwich-)   onion	PNUPNPPP
\\sandwich-)   tea	PTPPMPPP
\\sandwich-) colon  bean	UPKPPPPP
\\sandwich-) comma  cheese	PMKPXPPP
\\sandwich-) with  chip	PVJPPPPP
\\sandwich-) with  onion	PLUPPPPP
\\sauce()   broccoli	PPNPRPPP
\\sauce()   coffee	PTPPLPPP
\\sauce()   milk	PMVPMPPP
\\sauce()   onion	PPJPUPPP
\\sauce()   salad	PVOPKPPP
\\sauce()   thin	PWPPJPPP
\\sauce()   toast	PKSPRPPP
\\sauce()  ^ pea	PMPPSPPP
\\sauce()  ^ pita	PLPPTPPP
\\sauce() and  wrap	PNPPRPPP
\\sauce() with  rice	PUKPPPPP
\\sauce(-  and onion	PSSPJPPP
\\sauce-)   fried	PPLPUPPP
\\sauce-) and  flavored	POLPUPPP
\\sauce-) and ^ onion	PMMPUPPP
\\shake()   butter	PRSPLPPP
\\shake-)  ^ banana	PUKPPPPP
\\snack()   bar	PNLPUPPP
\\snack()   chutney	PNTPNPPP
\\snack()   coke	PUOPLPPP
\\snack()   flavored	PMYPIPPP
\\snack()  and cream	PMOPTPPP
\\snack() with ^ nut	PMOPSPPP
\\snack(-  ^ salad	PPUPKPPP
\\snack-)   cream	PKNPWPPP
\\snack-) comma  flavored	PMMPVPPP
\\soup()   no	SOPTJPPP
\\soup()   noodle	PNUPMPPP
\\soup-)   bisque	PMMPVPPP
\\soup-)   level	ONVPMPPP
\\soup-)  ^ ayam	PNLPVPPP
\\soup-) with  cracker	PTLPPPPP
\\soup-) with  impit	PLTPPPPP
\\soup-) with ^ ajitama	PKVPPPPP
\\soup--  with egg	PPUPKPPP
\\spice()   rice	POKPVPPP
\\spice()   tea	PKOPVPPP
\\spice()  ^ mayonnaise	PPKPUPPP
\\spice() comma  sauce	PTLPPPPP
\\sugar()   salmon	PMOPTPPP
\\sugar()  ^ yoajung	UOPPLPPP
\\sugar-)   tea	PKPPUPPP
\\sweet()   1	PLUPOPPP
\\sweet()   bar	PMLPWPPP
\\sweet()   brew	POLPUPPP
\\sweet()   butter	PPKPVPPP
\\sweet()   cake	PLPPTPPP
\\sweet()   chocolate	POVPKPPP
\\sweet()   cracker	PPUPKPPP
\\sweet()   strawberry	PUOPMPPP
\\sweet()   \u5473	POVPLPPP
\\sweet()  ^ milk	PVPPJPPP
\\sweet()  ^ watermelon	PMTPOPPP
\\sweet()  with bread	PPMPSPPP
\\sweet() and  sauce	PVOPKPPP
\\sweet() and ^ salt	PPMPSPPP
\\sweet() comma with icing	PPKPUPPP
\\sweet() with  filling	NOTPNPPP
\\sweet() with  icing	PNLPVPPP
\\sweet() with  tea	PVKPOPPP
\\sweet() with and strawberry	PUKPPPPP
\\sweet(-  ^ tea	PWPPJPPP
\\sweet-)   bar	PNNPTPPP
\\sweet-)   cheesecake	PNMPUPPP
\\sweet-)   cooky	PMOPTPPP
\\sweet-)   cup	PNVPLPPP
\\sweet-)   jelly	PNMPUPPP
\\sweet-)  ^ almond	PPUPKPPP
\\sweet-)  ^ banana	PKVPOPPP
\\sweet-) with  icecream	PULPPPPP
\\sweet--   bean	PPTPLPPP
\\unknown1   cheese	OPLUPPPP
\\unknown1   cream	ONNVPPPP
\\unknown1   for	TOPKRPPP
\\unknown1   sauce	NNNWOPPP
\\unknown1  ^ fry	KOPVPPPP
\\unknown1  and cream	OONTPPPP
\\unknown2   bread	ULQPNPPP
\\unknown2  ^ water	SPLOSPPP
\\unknown3   flavored	POVPKPPP
\\unknown3   rice	ORLPTPPP
\\unknown3  ^ coffee	PMPPSPPP
\\unknown3  ^ rice	MSOTMPPP
\\vegetable()   dressing	POWPJPPP
\\vegetable()   feta	PNUPMPPP
\\vegetable()   gnocchi	PKPPUPPP
\\vegetable()   gravy	PTMPOPPP
\\vegetable()   juice	PINPYPPP
\\vegetable()   latte	PKOPVPPP
\\vegetable()   pasta	PLMPWPPP
\\vegetable()   salad	PKNPXPPP
\\vegetable()   soup	PLOPUPPP
\\vegetable()   tea	PPOPQPPP
\\vegetable()  ^ mayonnaise	POTPLPPP
\\vegetable()  ^ pasta	PKPPVPPP
\\vegetable()  ^ rice	PQSPLPPP
\\vegetable()  ^ salad	PJNPWPPP
\\vegetable()  ^ tagliatelle	PKOPUPPP
\\vegetable()  ^ tomato	PTQPKPPP
\\vegetable() and  soup	PKPPUPPP
\\vegetable() colon and green	PPMPTPPP
\\vegetable() comma  sauce	PKOPWPPP
\\vegetable() comma and onion	PMKPXPPP
\\vegetable() comma with side	PUKPPPPP
\\vegetable() stop  sauce	PKPPUPPP
\\vegetable() with  dressing	PLMPWPPP
\\vegetable() with  mayonnaise	POTPMPPP
\\vegetable() with  sauce	PUMPNPPP
\\vegetable() with comma tomato	PPJPVPPP
\\vegetable-)   arugula	PTPPMPPP
\\vegetable-)   bowl	PLPPTPPP
\\vegetable-)   gravy	PSNPOPPP
\\vegetable-)   potato	PVOPKPPP
\\vegetable-)   rice	PYMPKPPP
\\vegetable-)   tea	PTMPNPPP
\\vegetable-)   tofu	PUOPLPPP
\\vegetable-) and  soup	PJPPWPPP
\\vegetable-) with  sauce	PULPOPPP
\\vegetable-) with ^ vinaigrette	PUMPNPPP
\\yogurt()   yogurt	PJNPXPPP
\\yogurt-)   honey	PVJPPPPP
\\yogurt-)  ^ strawberry	PJVPOPPP
]#01   chicken	PLTPPPPP
]#01   kimbap	SNOPPPPP
]#01  ^ roll	TMPPOPPP
]#01  and egg	RKSPPPPP
]#01  comma milk	PLTPPPPP
]#02   bacon	TNOPPPPP
]#02   durian	WIPPPPPP
]#02   easy	PQOPPPPP
]#02   roll	PULPOPPP
]#02   shrikhand	PMSPPPPP
]#02  ^ date	PMSPPPPP
]#02  ^ orange	QKTPPPPP
]#02  and avocado	PRNPPPPP
]#exact   honey	PLUPPPPP
]#exact   milk	PNUPOPPP
]#exact   pie	SMPPPPPP
]#exact   protein	PMTPPPPP
]#exact   pudding	VJOPPPPP
]#exact   raisin	PIWPPPPP
]#exact   sauce	OVKPPPPP
]#exact   seed	OKVPPPPP
]#exact   tomato	PULPPPPP
]#exact   yogurt	PLUPPPPP
]#exact  ^ arugula	PMSPPPPP
]#exact  ^ oat	PNRPPPPP
]#exact  ^ port	UKPPPPPP
]#exact  ^ sugar	UMNPPPPP
]#exact  and butter	PMSPPPPP
]#exact  and tea	PTLPPPPP
]#exact  comma egg	PQOPPPPP
]#exact  comma water	PVLPPNPP
]#unit   celery	SMPPPPPP
]#unit   icecream	PMSPPPPP
]#unit   sauce	PLUPOPPP
]#unit  ^ cucumber	PMSPPPPP
]#unit  ^ ranch	PLTPPPPP
]#unit  ^ rice	PTMPPPPP
]#unit  ^ vinaigrette	PKUPPPPP
]#unit  and coffee	PLUPPPPP
]#unit  and milk	PLUPPPPP
]#unit  comma tomato	PSMPPPPP
]#unit  with side	PRNPPPPP
]#w0   kimbap	UKPPPPPP
]#w0   sandwich	PLUPPPPP
]#w0   tea	NMVPOPPP
]#w0  ^ egg	PNRPPPPP
]#w0  ^ lemonade	NMVOOPPP
]#w0  ^ noodle	VOMNPPPP
]#w0  ^ rice	QPLOTPPP
]#w1   bun	OSOPOPPP
]#w1   vada	PKUPPPPP
]^   1	LTPPPPPP
]^   after	KUPPPPPP
]^   arrived	VJPPPPPP
]^   at	JVPPPPPP
]^   beer	UKPPPPPP
]^   before	KUPPPPPP
]^   bowl	IYPPOPPP
]^   box	TLPPPPPP
]^   breakfast	UKPPPPPP
]^   cake	KUPPPPPP
]^   char	SMPPPPPP
]^   chicken	KVPPPPPP
]^   consult	TLPPPPPP
]^   day	TLPPPPPP
]^   defrosting	SMPPPPPP
]^   fashioned	KUPPPPPP
]^   filled	JVPPPPPP
]^   fish	PTPPPMPP
]^   fog	UKPPPPPP
]^   for	E[PPPPPP
]^   hinge	SMPPPPPP
]^   is	VJPPPPPP
]^   late	LTPPPPPP
]^   latte	MVPPOOPP
]^   lunch	UKPPPPPP
]^   milk	KVPPPPPP
]^   nail	WIPPPPPP
]^   needed	UKPPPPPP
]^   night	UKPPPPPP
]^   noodle	MVOPPOPP
]^   out	KUPPPPPP
]^   plan	TLPPPPPP
]^   posture	UKPPPPPP
]^   pox	UKPPPPPP
]^   problem	VKPPPPPP
]^   quinoa	MSPPPPPP
]^   rice	LXOPPNPP
]^   roll	KWPPPOPP
]^   run	VJPPPPPP
]^   salad	LUPPPPPP
]^   sandwich	IWPPPPPP
]^   set	KUPPPPPP
]^   shake	LUPPPOPP
]^   smoothy	MSPPPPPP
]^   soup	KQPPPTPP
]^   stuck	UKPPPPPP
]^   sushi	XHPPPPPP
]^   tea	ORPPPOPP
]^   toast	LUPPPOPP
]^   tuesday	SMPPPPPP
]^   tutorial	TLPPPPPP
]^   vista	UKPPPPPP
]^   which	KUPPPPPP
]^   while	KUPPPPPP
]^   wrap	KVPPPPPP
]^   x	JVPPPPPP
]^   \u540e	TLPPPPPP
]^  and i	VJPPPPPP
]^  and jerry	WIPPPPPP
]^  with cake	UKPPPPPP
]^  with face	UKPPPPPP
]^  with milk	KUPPPPPP
]^  with sauce	LTPPPPPP
]^  with springwater	PJVPPPPP
]a   base	KNVPPPPP
]a   bowl	RKSPPPPP
]a   bun	MLYPOPPP
]a   cheese	ULPPPPPP
]a   espresso	PLUPPPPP
]a   kimbap	TMPPPPPP
]a   latte	NUOPOPPP
]a   salad	OSNPPPPP
]a   shell	LOUPPPPP
]a   tortilla	PLUPPPPP
]a  ^ bun	PLUPOPPP
]a  ^ egg	OPQPPPPP
]a  ^ roll	MNUPPPPP
]a  and milk	PMSPPPPP
]a  with bean	PTMPPPPP
]a  with chutney	POQPPPPP
]aunit   leaf	PSMPPPPP
]aunit   syrup	OWKPPPPP
]aunit   toast	MWMPPPPP
]chatter   30	NVLPPPPP
]chatter   bread	SMPPPPPP
]chatter   bun	UKSPMPPP
]chatter   chawal	KUPPPPPP
]chatter   curry	LTPPPPPP
]chatter   like	MTPPPPPP
]chatter   oil	VOIPSPPP
]chatter   packet	KRSPPPPP
]chatter   pizza	VKRPMPPP
]chatter   risotto	OUMPPPPP
]chatter  ^ bacon	TMNQOPPP
]chatter  ^ banana	VKOPPPPP
]chatter  ^ butter	TKOOSPPP
]chatter  ^ cheese	ONKSUPPP
]chatter  ^ coffee	JWPPPPPP
]chatter  ^ noodle	TPOMPPPP
]chatter  ^ pastry	KOVPOPPP
]chatter  and broccoli	KWOPPPPP
]chatter  and onion	SLOPRPPP
]chatter  and orange	TNNPPPPP
]chatter  stop no	ULOOPPPP
]chatter  with bean	LWOOPPPP
]chatter  with it	KSOSPPPP
]chatter  with rice	LRRPPPPP
]chatter comma  1	NUNPPPPP
]chatter with  egg	PVJPPPPP
]chatter with  soup	PUKPPPPP
]chatter with ^ egg	OLRPSPPP
]chatter with and i	MUNPPPPP
]detail   20	PTPPLPPP
]detail   5	PTMPNPPP
]detail   bread	NOPPTPPP
]detail   butter	PUMPOPPP
]detail   cherry	KUPPPPPP
]detail   cream	OVPOLPPP
]detail   oil	PQLPSPPP
]detail   ranch	PUPPKPPP
]detail   rice	NMMPYPPP
]detail   vegetable	OLPPVPPP
]detail  ^ bread	TPPPMPPP
]detail  and basil	PQNPQPPP
]detail comma  date	RNPPPPPP
]detail stop ^ milk	PKPPUPPP
]detail with ^ oil	PNMPUPPP
]detail with and margarine	PMNPUPPP
]detail()   butter	PNLPVPPP
]detail()   sauce	PPLPTPPP
]detail() and ^ salt	PPMPSPPP
]detail() stop  sauce	PKPPUPPP
]detail() with  milk	PPMPSPPP
]food()   100	PJPPVPPP
]food()   130	POKPUPPP
]food()   2	PKPPUPPP
]food()   500	PPTPLPPP
]food()   almond	PWNPMOPP
]food()   avocado	PWNPKPPP
]food()   bagel	PMOPTPPP
]food()   baguette	OMPPUPPP
]food()   ball	PJOPWPPP
]food()   banana	OYOPIPPP
]food()   bar	PIKP\\PPP
]food()   bean	PWMPLPPP
]food()   beef	PLPPTPPP
]food()   beer	MTQPNPPP
]food()   bowl	PKNPWPPP
]food()   box	PKPPVPPP
]food()   brew	PJKP[PPP
]food()   burger	PLOPVPPP
]food()   burrito	PJOPWPPP
]food()   butter	PSQPLPPP
]food()   cake	RJQPRPPP
]food()   cap	PUPPKPPP
]food()   caper	PTPPLPPP
]food()   cashew	PMVPNPPP
]food()   chai	PTPPLPPP
]food()   cheese	POYPHPPP
]food()   chicken	PMUPNPPP
]food()   chocolate	PSVPFPPP
]food()   chutney	PQVPJPPP
]food()   coated	PKOPVPPP
]food()   coke	PTPPMPPP
]food()   cooky	PLNPWPPP
]food()   corn	PSWPFPPP
]food()   cracker	PUMPNPPP
]food()   cranberry	PSSPJPPP
]food()   cream	PQWPIPPP
]food()   cucumber	P[NPGPPP
]food()   cup	PJOPVPPP
]food()   dressing	QMUPNPPP
]food()   ear	PVPPJPPP
]food()   edition	POVPKPPP
]food()   egg	PTOPMPPP
]food()   fajita	PLNPVPPP
]food()   feta	OKUPRPPP
]food()   flake	PTLPPPPP
]food()   flavored	PM\\PGPPP
]food()   gnocchi	PKPPUPPP
]food()   gochujang	PNUPMPPP
]food()   granola	PWOPJPPP
]food()   gravy	PTQPKPPP
]food()   grissini	PWMPLPPP
]food()   had	ONTPOPPP
]food()   hoisin	POLPUPPP
]food()   honey	PWQPIPPP
]food()   ice	PMLPXPPP
]food()   jjim	PWMPLPPP
]food()   juice	PTKPQPPP
]food()   kimchi	PZLPJPPP
]food()   kiwi	PVNPLPPP
]food()   kuzhambu	PWPPJPPP
]food()   latte	PIRPVPPP
]food()   leaf	PLOPUPPP
]food()   lemon	PSRPKPPP
]food()   lettuce	PRUPIPPP
]food()   lowsugar	PTMPOPPP
]food()   macrobar	PLNPVPPP
]food()   masala	PMWPLPPP
]food()   mayonnaise	POVPKPPP
]food()   mei	PMOPTPPP
]food()   mein	PLPPUPPP
]food()   milkshake	POLPVPPP
]food()   mushroom	PNWPKPPP
]food()   namul	PUOPKPPP
]food()   no	ROPTKPPP
]food()   noryangjin	PMTPOPPP
]food()   o	PTMPOPPP
]food()   oat	PLTPQPPP
]food()   oil	OURPJPPP
]food()   olive	PWOPJPPP
]food()   one	OOLPVPPP
]food()   onion	PRRPMPPP
]food()   oroshi	OPSPNPPP
]food()   pack	PLNPVPPP
]food()   palya	PUOPMPPP
]food()   panini	PKNPXPPP
]food()   parfait	PIPPWPPP
]food()   passata	PTOPLPPP
]food()   passionfruit	POVPKPPP
]food()   pasta	PHLP\\PPP
]food()   pea	OZOPIPPP
]food()   pepita	PTMPPPPP
]food()   pepper	PRTPJPPP
]food()   pickle	PSSPJPPP
]food()   pineapple	PRSPLPPP
]food()   pistachio	PULPOPPP
]food()   plum	PWOPKPPP
]food()   pot	PMMPVPPP
]food()   potato	PTRPKPPP
]food()   protein	PLPPTPPP
]food()   pudding	PLOPVPPP
]food()   radish	PVOPKPPP
]food()   refresher	PLNPUPPP
]food()   rice	PUNPMPPP
]food()   roll	PLOPVPPP
]food()   roti	PRMPQPPP
]food()   sabzi	PUPPKPPP
]food()   salad	PFLP_PPP
]food()   sandwich	OHMP\\PPP
]food()   sauce	OXMOMPPP
]food()   seed	PYMPKPPP
]food()   shake	PLPPTPPP
]food()   shared	PPSPMPPP
]food()   shrimp	POTPMPPP
]food()   smoothy	PHKP\\PPP
]food()   soda	PNKPWPPP
]food()   soup	PPKPVPPP
]food()   spaghetti	PNLPUPPP
]food()   spinach	PZMPJPPP
]food()   sprout	PUMPNPPP
]food()   stirfry	PJNPWPPP
]food()   sua	PJVPPPPP
]food()   sub	PMNPUPPP
]food()   sugar	PMVPMPPP
]food()   syrup	PXLPKPPP
]food()   tablet	PMNPVPPP
]food()   taco	PKNPWPPP
]food()   tagliatelle	PJPPVPPP
]food()   tahini	SVKPLPPP
]food()   tea	PUNPNPPP
]food()   thin	PTPPLPPP
]food()   toffee	PNUPMPPP
]food()   tofu	PVOPLPPP
]food()   tomato	P[NPHPPP
]food()   trifle	PWMPMPPP
]food()   turnip	PVPPJPPP
]food()   vibe	OMXPLPPP
]food()   white	PUNPNPPP
]food()   wine	PRQPMPPP
]food()   wrap	PGNP[PPP
]food()   x	PMOPTPPP
]food()   yakult	PUMPMPPP
]food()   yogurt	PNLPWPPP
]food()   \u5269	VMPPMPPP
]food()   \u5473	PNSPOPPP
]food()   \u5947\u4e9a\u7c7d	PNUPMPPP
]food()  ^ almond	PTOPMPPP
]food()  ^ apple	PXNPJPPP
]food()  ^ arugula	PWMPLPPP
]food()  ^ avocado	PUOPLPPP
]food()  ^ baguette	PKSPRPPP
]food()  ^ bread	PKMPXPPP
]food()  ^ bun	POJPWPPP
]food()  ^ cheese	PUWPDPPP
]food()  ^ chicken	PMVPMPPP
]food()  ^ crisp	NMOPVPPP
]food()  ^ cucumber	PVOPLPPP
]food()  ^ curd	PSPPMPPP
]food()  ^ egg	PUQPJPPP
]food()  ^ green	PURPJPPP
]food()  ^ honey	PWPPIPPP
]food()  ^ ketchup	PPLPTPPP
]food()  ^ lemon	PRJPTPPP
]food()  ^ marinara	PKPPVPPP
]food()  ^ mayonnaise	POKPVPPP
]food()  ^ milk	PRLPRPPP
]food()  ^ noodle	PNVPLPPP
]food()  ^ oil	PPKPVPPP
]food()  ^ onion	PVNPLPPP
]food()  ^ passionfruit	PPTPLPPP
]food()  ^ pasta	PHOPXPPP
]food()  ^ pav	PLPPUPPP
]food()  ^ peach	PKRPSPPP
]food()  ^ raspberry	PKWPOPPP
]food()  ^ rice	PPTPMPPP
]food()  ^ roll	ONMPVPPP
]food()  ^ salad	PKOPVPPP
]food()  ^ sambar	PMPPSPPP
]food()  ^ sandwich	PMPPSPPP
]food()  ^ sauce	PMMPWPPP
]food()  ^ slaw	POJPWPPP
]food()  ^ soup	OLNPXPPP
]food()  ^ spaghetti	PJPPVPPP
]food()  ^ stirfry	PMPPSPPP
]food()  ^ syrup	PNLPWPPP
]food()  ^ tagliatelle	PKOPUPPP
]food()  ^ tea	POPPRPPP
]food()  ^ toast	PMOPTPPP
]food()  ^ udon	PKPPUPPP
]food()  ^ watermelon	PPUPKPPP
]food()  ^ yoajung	UOPPLPPP
]food()  ^ yogurt	PVOPKPPP
]food()  ^ \u5634\u8fb9\u8089	PTNPMPPP
]food()  ^ \u62cc\u996d	PUPPLPPP
]food()  and feta	PSRPKPPP
]food()  and juice	PPTPLPPP
]food()  and lemon	PLTPPPPP
]food()  and maple	PPSPNPPP
]food()  and roll	PKOPVPPP
]food()  comma 120	PKPPUPPP
]food()  comma vegetable	PNIPYPPP
]food()  stop toast	PPUPKPPP
]food()  with bread	POMPTPPP
]food()  with egg	PMNPUPPP
]food()  with rice	OQNPSOPP
]food()  with soda	PPVPJPPP
]food() and  bagel	PJPPWPPP
]food() and  baguette	PIOPXPPP
]food() and  bun	PIOPXPPP
]food() and  cream	PKPTQPPP
]food() and  drink	PKOPVPPP
]food() and  egg	PTOPMPPP
]food() and  flatbread	PLPPTPPP
]food() and  fry	PTPPMPPP
]food() and  muffin	PLPPTPPP
]food() and  noodle	PTPPMPPP
]food() and  panini	PLPPUPPP
]food() and  pie	PMPPTPPP
]food() and  pita	PKPPUPPP
]food() and  pocket	PLPPUPPP
]food() and  roll	PHOPYPPP
]food() and  salad	PUPPLPPP
]food() and  sandwich	PGNP[PPP
]food() and  soup	PVMPNPPP
]food() and  toast	PUOPMPPP
]food() and  vegetable	PRPPNPPP
]food() and  wrap	PKPPUPPP
]food() and ^ carrot	QQQPLPPP
]food() and ^ dahi	NVLPPPPP
]food() and ^ mushroom	PVKPPPPP
]food() and ^ onion	OKNTSPPP
]food() and ^ rice	PIRSTPPP
]food() and ^ salad	PQUPJPPP
]food() and comma homemade	PNPPRPPP
]food() and with rice	PNLPVPPP
]food() and with rye	PMPPSPPP
]food() and with sauce	PLQPTPPP
]food() colon and green	PPMPTPPP
]food() comma  1	PXLOMPPP
]food() comma  100	PTMPPPPP
]food() comma  2	PVJPPPPP
]food() comma  200	PSNPPPPP
]food() comma  30	PULPPPPP
]food() comma  50	PTMPOPPP
]food() comma  bread	PWKPNPPP
]food() comma  bun	PRLPSPPP
]food() comma  filled	POWPKPPP
]food() comma  finger	PLTPPPPP
]food() comma  iced	PUKPPPPP
]food() comma  mashed	PNSPOPPP
]food() comma  roasted	PKWPNPPP
]food() comma  sauce	POMPUPPP
]food() comma  smoothy	PLUPOPPP
]food() comma  soup	PNSPOPPP
]food() comma  still	VNMPNPPP
]food() comma ^ cheese	PJOPWPPP
]food() comma and baguette	PNMPVPPP
]food() comma and onion	PMNPUPPP
]food() comma and pork	POMPTPPP
]food() comma and potato	POKPUPPP
]food() comma and sandwich	PNMPVPPP
]food() comma and spinach	PSMPPPPP
]food() comma and sugar	PMTPOPPP
]food() comma colon carrot	POOPSPPP
]food() comma comma cheese	PKOPVPPP
]food() comma comma lime	UMOPPPPP
]food() comma comma vegetable	PMNPUPPP
]food() comma with bean	PPMPSPPP
]food() comma with icing	PPKPUPPP
]food() comma with side	PXHPPPPP
]food() line ^ rice	PUKPPPPP
]food() with  added	OUNPNPPP
]food() with  bean	PTNPOPPP
]food() with  beef	PLUPPPPP
]food() with  bread	PPMPUPPP
]food() with  butter	NTMPQPPP
]food() with  cake	PJVPPPPP
]food() with  cream	PWMOOPPP
]food() with  dal	PMSPPPPP
]food() with  dip	PZHPNPPP
]food() with  dressing	PLMPWPPP
]food() with  filling	NMWPOPPP
]food() with  icing	PNLPVPPP
]food() with  lane	WNLPOPPP
]food() with  mayonnaise	POUPMPPP
]food() with  rice	OONPUPPP
]food() with  sauce	OPMPVPPP
]food() with  stuffing	PLOPUPPP
]food() with  tofu	PNOPSPPP
]food() with  tomato	PIXPOPPP
]food() with  water	PMTPPPPP
]food() with ^ broth	OOTPNPPP
]food() with ^ cab	UNMPPPPP
]food() with ^ cake	TONPNPPP
]food() with ^ ham	PSLPRPPP
]food() with ^ milk	OPRPOPPP
]food() with ^ mustard	PWJPPPPP
]food() with ^ nut	PMOPSPPP
]food() with ^ olive	TKQPPPPP
]food() with ^ raisin	PLNPVPPP
]food() with ^ rye	OKNPWPPP
]food() with ^ sugar	OPUPMPPP
]food() with ^ water	OPSPOPPP
]food() with and almond	PULPOPPP
]food() with and apple	PKUPPPPP
]food() with and bacon	PKWPNPPP
]food() with and bread	PULPOPPP
]food() with and butter	PTJPRPPP
]food() with and chip	PVKPPPPP
]food() with and cracker	OTMPPPPP
]food() with and mozzarella	PVKPPPPP
]food() with and parmesan	PWJPPPPP
]food() with and pea	PJVPPPPP
]food() with and strawberry	PUKPPPPP
]food() with and sugar	PVKPOPPP
]food() with and vegetable	PNKPWPPP
]food() with comma 120	PLLPXPPP
]food() with comma cheese	PPJPVPPP
]food() with comma restaurant	PONPSPPP
]food() with comma salad	PNUPMPPP
]food() with comma tomato	POLPUPPP
]food(-   2	PMOPTPPP
]food(-   bhaji	PUPPKPPP
]food(-   broccoli	QWOPIPPP
]food(-   cheese	TRQPJPPP
]food(-   curry	PUPPKPPP
]food(-   milk	PSSPJPPP
]food(-   noodle	POMPVPPP
]food(-   papad	PKPPVPPP
]food(-   poriyal	PUPPKPPP
]food(-   rice	QMVPNOPP
]food(-   vegetable	PSRPKPPP
]food(-  ^ butter	QUOPKPPP
]food(-  ^ omelette	PVPPJPPP
]food(-  ^ rice	PQSPMPPP
]food(-  ^ salad	PSSPKPPP
]food(-  ^ sambal	PVPPJPPP
]food(-  ^ tea	PVPPJPPP
]food(- and  at	PJPPWPPP
]food(- and  sauce	PUPPKPPP
]food(- and ^ mash	PLPPTPPP
]food(- and with gravy	PUPPLPPP
]food(- with  cream	O[MPJPPP
]food(- with ^ water	ROUPJPPP
]food(- with with onion	PPWPJPPP
]food-)   40	PJTPRPPP
]food-)   9%	PNTPNPPP
]food-)   americano	PWLPNPPP
]food-)   arugula	PXMPKPPP
]food-)   avocado	PVNPLPPP
]food-)   bagel	PGOP[PPP
]food-)   banana	PVPPJPPP
]food-)   bean	PYKPMPPP
]food-)   bisque	PMMPVPPP
]food-)   blueberry	PVNPLPPP
]food-)   bowl	PINPXPPP
]food-)   box	PLOPUPPP
]food-)   broth	POTPNPPP
]food-)   bun	PLNPWPPP
]food-)   burger	PLNPVPPP
]food-)   cabbage	PUOPLPPP
]food-)   char	UNOPNPPP
]food-)   cheese	PSRPLPPP
]food-)   cheesecake	PNMPUPPP
]food-)   chow	PLOPUPPP
]food-)   co	PUPPKPPP
]food-)   coffee	PWNPLPPP
]food-)   coke	PWPPJPPP
]food-)   congee	PLOPUPPP
]food-)   cooky	PMOPTPPP
]food-)   creamer	PLOPTPPP
]food-)   crunch	PSSPJPPP
]food-)   cucumber	PNTPNPPP
]food-)   cup	PNUPNPPP
]food-)   curd	PWLPMPPP
]food-)   dal	PUNPMPPP
]food-)   dressing	PQUPJPPP
]food-)   egg	PSPPMPPP
]food-)   er	PVMPNPPP
]food-)   feta	PTJPRPPP
]food-)   flatbread	PUNPNPPP
]food-)   flavored	PJ\\PKPPP
]food-)   fried	PNJPXPPP
]food-)   grape	PWNPLPPP
]food-)   gravy	PSRPKPPP
]food-)   halfsugar	PMOPTPPP
]food-)   honey	PWKPMPPP
]food-)   jelly	PNMPUPPP
]food-)   juice	PXNPKPPP
]food-)   kimchi	PXKPNPPP
]food-)   kombucha	PMNPUPPP
]food-)   lababdar	PUOPMPPP
]food-)   lech	PPTPLPPP
]food-)   lettuce	POUPLPPP
]food-)   mango	PJWPOPPP
]food-)   meal	STOPJPPP
]food-)   milk	PUPPLPPP
]food-)   oil	PTOPMPPP
]food-)   onion	POTPNPPP
]food-)   pepper	PKWPNPPP
]food-)   pork	OKXPNPPP
]food-)   raita	PUMPNPPP
]food-)   rice	PXKPNPPP
]food-)   rm	PMSPPPPP
]food-)   salad	PXJPNPPP
]food-)   salt	POXPIPPP
]food-)   sandwich	PHOPYPPP
]food-)   satsuma	PTNPNPPP
]food-)   sauce	PUTPHPPP
]food-)   small	PKOPSPSP
]food-)   soup	PUMPNPPP
]food-)   spinach	PYMPKPPP
]food-)   strawberry	PNRPOPPP
]food-)   sugar	PNTPOPPP
]food-)   tahini	PROPOPPP
]food-)   tea	PTKPQPPP
]food-)   thoran	PUKPOPPP
]food-)   toast	PMLPWPPP
]food-)   toasty	PNNPTPPP
]food-)   tofu	PWOPIPPP
]food-)   tomato	PUMPNPPP
]food-)   trimming	OPMPTPPP
]food-)   vegetable	PUNPMPPP
]food-)   water	PYMPKPPP
]food-)  ^ apple	PUPPLPPP
]food-)  ^ ayam	PMKPXPPP
]food-)  ^ bacon	PPUPKPPP
]food-)  ^ bhaji	PKPPVPPP
]food-)  ^ biscuit	ONNPUPPP
]food-)  ^ cheese	PKVPOPPP
]food-)  ^ chip	PIPPWPPP
]food-)  ^ cooky	PNOPSPPP
]food-)  ^ dip	PKOPVPPP
]food-)  ^ honey	PQTPKPPP
]food-)  ^ mango	PMWPMPPP
]food-)  ^ pea	PSQPLPPP
]food-)  ^ rice	PTRPJPPP
]food-)  ^ sabzi	PJPPVPPP
]food-)  ^ soup	OKOPWPPP
]food-)  ^ spinach	PXNPJPPP
]food-)  ^ sweet	NOUPNPPP
]food-)  ^ tomato	PVOPKPPP
]food-)  ^ yogurt	PKNPWPPP
]food-)  and sugar	PVOPJPPP
]food-)  comma carrot	PPUPKPPP
]food-)  with rice	PMUPNPPP
]food-) and  baguette	PMPPSPPP
]food-) and  bean	PWOPKPPP
]food-) and  bun	PMPPSPPP
]food-) and  ciabatta	PKPPUPPP
]food-) and  flavored	POLPUPPP
]food-) and  panini	PLPPTPPP
]food-) and  rice	PXOPJPPP
]food-) and  roll	PGQPXPPP
]food-) and  sandwich	PKPPUPPP
]food-) and  sauce	PNSPOPPP
]food-) and  tea	PQPPPPPP
]food-) and  wrap	SIPPUPPP
]food-) and ^ onion	PNMPUPPP
]food-) and ^ rice	PWJPOPPP
]food-) comma  cheese	PLNPWPPP
]food-) comma  curry	PMSPPPPP
]food-) comma  fried	PJVPPPPP
]food-) comma  one	PMTPOPPP
]food-) comma  rice	PMRPQPPP
]food-) comma  roll	PVMPNPPP
]food-) comma  sandwich	PTNPNPPP
]food-) comma  sauce	PLRPSPPP
]food-) comma  sausage	PMTPPPPP
]food-) comma  wrapped	OPSPNPPP
]food-) comma ^ cheese	PNNPUPPP
]food-) comma ^ papadum	PJVPPPPP
]food-) comma and pork	PPLPTPPP
]food-) comma comma cream	PTLPPPPP
]food-) stop  her	VMOPOPPP
]food-) with  bit	PKUPPPPP
]food-) with  carrot	PLTPPPPP
]food-) with  chicken	PLUPOPPP
]food-) with  chip	PVJPPPPP
]food-) with  chutney	PRNPPPPP
]food-) with  cracker	PTLPPPPP
]food-) with  cream	PXJPOPPP
]food-) with  curry	PVKPPPPP
]food-) with  dip	PVKPOPPP
]food-) with  dressing	PQKPUPPP
]food-) with  egg	PMUPOPPP
]food-) with  from	PKVPOPPP
]food-) with  fry	PULPPPPP
]food-) with  impit	PLTPPPPP
]food-) with  inside	OKVPPPPP
]food-) with  meat	PSLPRPPP
]food-) with  onion	PLUPPPPP
]food-) with  pepper	PKRPTPPP
]food-) with  poh	PLTPPPPP
]food-) with  rice	PVMPOPPP
]food-) with  street	UOMPOPPP
]food-) with  water	PNSPOPPP
]food-) with ^ ajitama	PKVPPPPP
]food-) with ^ batter	VPKPPPPP
]food-) with ^ gravy	OWOPKPPP
]food-) with ^ jam	OUNPOPPP
]food-) with ^ lemon	PJVPPPPP
]food-) with ^ milk	OQSPMPPP
]food-) with ^ pickle	PTLPPPPP
]food-) with ^ ranch	PULPOPPP
]food-) with ^ vinaigrette	PUMPNPPP
]food-) with ^ water	RKXPLPPP
]food-) with and bean	PTMPPPPP
]food-) with and butter	PVLPOPPP
]food-) with and carrot	PKTPQPPP
]food-) with and iced	PTLPPPPP
]food-) with and pork	PLUPOPPP
]food-) with and side	PKVPPPPP
]food-) with and tomato	PMSPPPPP
]food-) with and vegetable	PITPTPPP
]food-) with and vinegar	PKUPPPPP
]food-) with and yogurt	PULPOPPP
]food-) with with dressing	PPJPVPPP
]food--   bean	PRTPJPPP
]food--   style	WPPPIPPP
]food--  ^ dry	PPSPMPPP
]food--  and coleslaw	PRPPNPPP
]food--  with egg	PPTPLPPP
]food-- and ^ cheese	RSQPJPPP
]food-- with  wing	PVNPLPPP
]food-- with and cheese	PTOPNPPP
]food-- with and tea	PVOPLPPP
]food1   onion	PPLPTPPP
]food2  ^ vegetable	OOUPMPPP
]food2 with  cheese	PRNPPPPP
]food3   bar	PNMPVPPP
]food3   bean	PVOPKPPP
]food3   grape	LTOPQPPP
]food3 with  milk	PUKPPPPP
]measure   chip	RRRPKPPP
]measure  ^ bowl	NOOPNOQV
]measure  ^ egg	PRKPSPPP
]measure  comma water	PPPPPPPP
]measure with ^ cheese	PLTPPPPP
]unknown1   cheese	OPLUPPPP
]unknown1   cream	ONNVPPPP
]unknown1   for	TOPKRPPP
]unknown1   sauce	NNNWOPPP
]unknown1  ^ fry	KOPVPPPP
]unknown1  and cream	OONTPPPP
]unknown2   bread	ULQPNPPP
]unknown2  ^ water	SPLOSPPP
]unknown3   flavored	POVPKPPP
]unknown3   rice	ORLPTPPP
]unknown3  ^ coffee	PMPPSPPP
]unknown3  ^ rice	MSOTMPPP
^ #0.02 	XPOPLPOP
^ #0/00 ^	MOOONOVS
^ #0/000 	UOOPNPOP
^ #0/000 ^	UOOPOPOO
^ #00 	VNOOOOOO
^ #01 	PPQPQKTP
^ #01 colon	ZPPPPLKP
^ #01 with	WPPPOMMP
^ #02 	YNPOOHSP
^ #02 ^	QOOOOLSS
^ #02 colon	RPPPSMNP
^ #02size ^	OOOPOOUP
^ #03 	]OPPQJKP
^ #03 colon	VPPPOMOP
^ #04 	WONOOPNO
^ #04 colon	WPPPMOOP
^ #05 	[MPOKOMQ
^ #exact 	UOOPNKQR
^ #exact ^	POOOOKTT
^ #exact with	NPPPOLQV
^ #unit 	SMTOOSJP
^ #unit ^	QNOOOJUU
^ #w0 	OOPOPLQU
^ #w0 ^	MONOPMTU
^ #w0 stop	VPOPPOKQ
^ #w0 with	QOOPONOU
^ #w1 	NOOPQKWQ
^ #w1 with	UPPPPPKP
^ #w2 	RMPONMTT
^ #w2 ^	QOOOOMVQ
^ #w3 	TOPPOMRP
^ #w4 	ZNONONOO
^ #w5 	OLOOOXOO
^ a 	ZOOOPESP
^ a stop	UPPPPMNP
^ asize 	UPQPOHTP
^ aunit 	WOOOOMQO
^ aunit ^	POOOPMRT
^ aunit comma	QPPOOKUR
^0 #02 	POPPOOTP
^0 #04 	UOPPPLPP
^0 #exact 	ROPPRSKO
^0 #unit 	MQPOOTPO
^0 aunit 	KNOOO\\NO
^1 #01size 	PPPPPTLP
^1 #02 	JOPPP\\LP
^1 #03 	KOPPN\\NP
^1 #03size 	OOOPOUPP
^1 #04 	LNSPOTOP
^1 #exact 	ROPPPUKO
^1 #unit 	NOPPOXOO
^1 #w0 	SMOPOOTO
^1 #w0 and	MPPPPOVO
^1 #w2 	MTOPSOMO
^1 #w3 	MMPPPWPP
^1 aunit 	MOPPPVOP
^2 #0.02 	LKPPPZPP
^2 #0/00 	ONOPQZJO
^2 #01 	LNNOO\`KP
^2 #01 comma	KPPPOOYP
^2 #01 stop	XOPPPGRP
^2 #01 with	QPPPOLTP
^2 #01size 	NMOOOZMO
^2 #02 	GONOMeLO
^2 #02 colon	VOPPOJRP
^2 #02 comma	QPPPNLVP
^2 #02 stop	XPPPPMLP
^2 #02 with	MPPPQKXP
^2 #02size 	ONOPOYMP
^2 #03 	DLOOMhMO
^2 #03 colon	TOPPPMPP
^2 #03size 	OMPPPVOP
^2 #04 	JNOPQYPP
^2 #exact 	MMNOPeFN
^2 #exact comma	LPPPONYN
^2 #exact line	PPPPPKWO
^2 #unit 	LOMNMhGN
^2 #unit comma	OOOOOK\\N
^2 #unit line	PPPPPLUP
^2 #unit with	PPPPSJTP
^2 #w0 	QPQNN_HL
^2 #w0 and	OPOPOMXO
^2 #w0 comma	QPOPOKWP
^2 #w0 line	NPOPRLTR
^2 #w0 with	PPOPQMUO
^2 #w0size 	NNPOMWRO
^2 #w1 	NLNOOaJO
^2 #w1 comma	WPPPPLNP
^2 #w1 with	URPPOJQP
^2 #w1size 	NNNOO\\NO
^2 #w2 	MJPNNdLN
^2 #w2 comma	SPPPONQP
^2 #w2 with	OOPPOMVP
^2 #w2size 	NNPPOXNP
^2 #w3 	EQOOP\`MO
^2 #w4 	LKOPP\\OP
^2 a 	NMNNO^MN
^2 a stop	VPPPPKPP
^2 a with	NRPPTGUP
^2 aexact 	MNOOOXOO
^2 asize 	NNNON\\NO
^2 asize comma	MPPPPTPP
^2 aunit 	OMNNMdJN
^2 aunit and	OOPPPMVP
^2 aunit comma	VPPPPJRP
^2 aunit stop	OPPPPLUP
^2 aunit with	OPPPPMVP
^3 #02 	SRPPSKMP
^3 #02 with	QPPPNKVP
^3 #03 	RRPPOKRP
^3 #exact 	KOPPOYNQ
^3 #unit 	PLNOOVRO
^3 #unit line	PPPPPKXO
^3 #w0 	MMPPPWOP
^3 #w2 	NVNPRNOP
^3 #w3 	UOPPRLOP
^3 a 	UPPPOMPP
^3 asize 	UPPPPMOP
^4 #0.02 	TNPPPOPP
^4 #03 	SSPPUDRP
^4 #03 comma	SPPPOLSP
^4 #03 with	PPPPOOSP
^4 #04 	QUQOQKPO
^4 #05 	VMPOSNON
^4 #exact comma	RPPPOFWR
^4 #exact line	PPPPOMUO
^4 #exact stop	RPPPPJVP
^4 #exact with	PPPPPLTP
^4 #unit 	TTPPPEUP
^4 #unit comma	SPPPPKUO
^4 #unit with	PPPPOMUP
^4 #w3 	VOPPPLPP
^4 #w3 stop	RPPPPNPP
^4 #w4 	VQPPPJPP
^4 aunit 	XOPPPJPP
_ #01 colon	RPPPTLOP
_ #01 stop	LPPPUQOP
_ #02 stop	KPPPPVPP
_ #02size 	ONPPPVNP
_ #exact 	RMPOPRQN
_ #exact comma	UOPPPMPO
_ #w0 	OPOOPRSM
_ #w0 colon	OOPPPTOP
_ #w0 comma	NOPPPUPN
_ #w0size 	NMPPPWPP
_ #w1size 	NOPPPTPP
_ a and	MPPPPTPP
_0 #02 	RPPPOTKP
_0 #exact 	TPOPTNNM
_0 #exact colon	PPPPOULP
_0 #unit 	QOQPOVKO
_0 aunit and	NPPPOUOP
_1 #02 	PPPPSQLP
_1 #02 comma	UPPPPLPP
_1 #exact 	QPPPPNSN
_1 #exact with	OPPPPUMP
_1 #unit 	PPPPORRN
_1 #unit with	MPPPPUOP
_1 #w0 	TPOPPNNR
_1 #w0 stop	OPPPPNUO
_2 #0.02 	POOOMOWP
_2 #01 	OPPONQTP
_2 #01 comma	QOOOOVNO
_2 #01 with	OPOPPVMP
_2 #01size 	NPPPNPVP
_2 #02 	POPOMOWP
_2 #02 and	OOOPOTQP
_2 #02 colon	LPOPOMYP
_2 #02 line	UOPPOPNP
_2 #02 with	RPOPPSMP
_2 #02size 	POPPNOTP
_2 #03 	OOOOKL\\O
_2 #03 comma	MPPPOQTP
_2 #04 	LPOPLN[P
_2 #exact 	NOOOMNZP
_2 #exact colon	OPOPPJXQ
_2 #exact line	PPPPPTMP
_2 #exact with	OOOPPVNO
_2 #unit 	NOPOMJ\\P
_2 #unit and	OOOPOUPO
_2 #unit comma	OOPOONTR
_2 #unit with	WONOOUJN
_2 #w0 	POPOOLSU
_2 #w0 colon	OPRPPNMT
_2 #w1 	XOOOMJSP
_2 #w1 stop	IPPPOUSP
_2 #w1size 	PPPPNOUP
_2 #w2 	TOQOLOSO
_2 #w4 	IPOPPPYP
_2 #x1 	OOOPMPWP
_2 #x2 	OOOONOWO
_2 #x3 	OOOPMPVP
_2 a and	SOOONSPO
_2 a stop	OPPPORQP
_2 a with	UOOOQNOO
_2 asize and	OPOPOWNO
_2 aunit 	NOOONPUR
_2 aunit colon	PPPPPKUP
_2 aunit stop	NPPPPVNP
_2 aunit with	UOOPQONO
_3 #0.02 	YOOPMNOO
_3 #02 	TOPPSOKO
_3 #02 line	WOPPPLOP
_3 #02 stop	SPPPPKSP
_3 #w2 	VONORQKO
_4 #02 	SPPPNWIP
_4 #03 	XOOONTGQ
_4 #04 	TOTOMONP
_4 #04 and	NOPPNUPP
_4 #04 colon	VOOPONOP
_4 #05 	WMPNOORN
_4 #05 comma	YONOOONO
_4 #05 with	WOOONOOO
_4 #exact 	SPOOOOMT
_4 #unit 	UPOPOSGT
_4 #w3 	UOOORLOP
_4 #w3 comma	ONPPPUOP
_4 #w4 	WOOOORMO
\`#0.02 food() false	NMPPPVPP
\`#0.02 food() true	LKPPPYPP
\`#0.02 food2 true	WNPPNOOP
\`#0/00 ^ undefined	MOOONOVS
\`#0/00 chatter false	UQSPPLLP
\`#0/00 food() false	NOOPTTMO
\`#0/00 food() undefined	ONPPNZLP
\`#0/000 ^ undefined	UOOPOPOO
\`#0/002 chatter false	WMPPNOPP
\`#01 #01 false	VPPPPJQP
\`#01 #02 false	MPPPPVMP
\`#01 #05 undefined	TPPPONOP
\`#01 #exact false	OPPPOMWP
\`#01 #unit false	KPPPPVPP
\`#01 chatter false	WQPPOGSP
\`#01 chatter true	VPPPPMMP
\`#01 chatter undefined	TPPPRPKP
\`#01 detail undefined	OPPPUONP
\`#01 detail(- false	OOOPPWLP
\`#01 food() false	OOOOPXMO
\`#01 food() undefined	MOOPPWLQ
\`#01 food(- false	ONPPPSQO
\`#01 food2 false	LPPPPSSP
\`#01 food3 false	VPPPPJQP
\`#01 unknown3 false	NPPPPPSP
\`#01 unknown3 undefined	MPSPOWKP
\`#01size detail(- false	OOPPPUMP
\`#01size food() false	ONPPPZJP
\`#01size food() true	PPPPPLUP
\`#02 #01 false	SOPPRPLP
\`#02 #02 false	PPPPONRP
\`#02 #03 true	TPPPPMPP
\`#02 #04 false	SPPPPMPP
\`#02 #w2 false	MOPPPUPP
\`#02 ^ undefined	QOOOOLSS
\`#02 chatter false	TOPPNNRP
\`#02 chatter true	XPPPPIOP
\`#02 chatter(- true	ONPPPVNP
\`#02 detail false	OPPPWLOP
\`#02 detail true	JPPPN[MP
\`#02 detail(- false	SOPPORNP
\`#02 detail(- true	KOPPP\\KP
\`#02 food() false	MOOOOSTO
\`#02 food() true	JNOOO\`KO
\`#02 food() undefined	SOPPOOQP
\`#02 food(- false	NTOONMUO
\`#02 food(- true	FNPPOcKP
\`#02 food1 true	UPPPPJOR
\`#02 food2 false	MXPPPKPP
\`#02 food3 true	HOPPPWSP
\`#02 unknown1 false	WPPPPGRP
\`#02 unknown1 true	VPPPPJPP
\`#02 unknown2 true	TPPPPKRP
\`#02 unknown3 false	XOQPOLMP
\`#02 unknown3 undefined	PORPQTJP
\`#02size ^ undefined	OOOPOOUP
\`#02size food() true	OOOPOWMP
\`#02size food(- true	OOPPPVLP
\`#03 #04 false	VOPPPMNP
\`#03 a false	UOPPPLPP
\`#03 chatter false	[NPPOIPP
\`#03 detail false	MPPPSTMP
\`#03 detail true	MOPPOUOP
\`#03 detail(- true	NOPPOTPP
\`#03 food() false	HRPPPUSP
\`#03 food() true	FMOPMbPO
\`#03 food(- true	JPPPNXPP
\`#03 food2 true	UOPPPLPP
\`#03 food3 false	WOPPPMNP
\`#03 seller false	KOPPPUPP
\`#03 unknown1 false	TPPPPMPP
\`#03 unknown3 false	VQPPOKOP
\`#03size food() true	NMPPPXOP
\`#04 chatter true	KOPPOYPP
\`#04 detail() true	MQPPUOOP
\`#04 food() false	ITSPQOPP
\`#04 food() true	KMPPOYRP
\`#04 food(- true	JMPPPZPP
\`#04 food1 true	VNPPPLPP
\`#04 food2 false	MVPPPMPP
\`#04 food3 false	XOOOONOO
\`#04 unknown3 false	XPPPOLNP
\`#04 unknown3 undefined	ZPOPMOLP
\`#05 chatter true	NNOPORSQ
\`#05 food() false	ITOOQOUO
\`#05 food1 true	KTVPOOOP
\`#05 food3 false	XLPPPNOO
\`#05 unknown1 true	TNPPPOPP
\`#exact #01 false	PPPPPJWO
\`#exact #02 false	PPPPPKVO
\`#exact #exact false	JPPPOVRO
\`#exact #unit false	OPPPPKWP
\`#exact ^ undefined	POOOOKTT
\`#exact chatter false	VPPPODWP
\`#exact chatter undefined	NPPPOKQX
\`#exact detail false	TOPPSKPO
\`#exact detail true	OPPPPUMP
\`#exact detail undefined	KPPPOKZR
\`#exact detail(- false	MOOPOXOO
\`#exact food() false	OOOONXPN
\`#exact food() true	OPPPPXJO
\`#exact food() undefined	ROOPQTLO
\`#exact food(- false	OOOOMVRO
\`#exact food2 undefined	VPPPPMNP
\`#exact food3 undefined	NPPPPUOP
\`#exact measure(- false	OPPPOTMP
\`#exact unknown1 false	RPPPPHWP
\`#exact unknown3 undefined	NPPPPWMO
\`#unit #01 false	PPPPOKXO
\`#unit #02 true	PPPPPNTO
\`#unit #exact false	MNPPOQUP
\`#unit #exact undefined	POPPPOSP
\`#unit #unit false	OOPPPNUP
\`#unit ^ undefined	QNOOOJUU
\`#unit a false	MPPPSPQO
\`#unit chatter false	SPOOOMUN
\`#unit chatter true	ROPPOLVO
\`#unit chatter undefined	NOOPTLOT
\`#unit chatter(- false	ONPPPXKP
\`#unit detail true	OPPPPTNP
\`#unit detail(- false	OPOPOVNO
\`#unit energy false	OPPPPNSP
\`#unit food() false	OQNOOVPO
\`#unit food() true	QOOPOVLO
\`#unit food() undefined	NMOOOXPP
\`#unit food(- false	PQOONTPO
\`#unit food(- true	QMPPPUNP
\`#unit food1 false	POPPOWKP
\`#unit unknown1 false	TPRPPHTP
\`#unit unknown2 undefined	OPPPPRLS
\`#unit unknown3 false	TOPPOLSP
\`#unit unknown3 undefined	NOOPORSO
\`#w0 #01 false	PPPPSMRO
\`#w0 #02 false	NPOPOLXP
\`#w0 #exact false	PPPPOOUN
\`#w0 #unit false	MPOPOOWN
\`#w0 #w0 undefined	RPOPPNNT
\`#w0 #w2 undefined	TPPPPPMO
\`#w0 ^ undefined	MONOPMTU
\`#w0 a false	OPPPPMVQ
\`#w0 chatter false	SPPOOLOT
\`#w0 chatter undefined	MONPPMTT
\`#w0 detail false	NPOPSULO
\`#w0 detail(- false	SOOPRUKM
\`#w0 food() false	PPPONWNN
\`#w0 food() undefined	PNRPNYMN
\`#w0 food(- false	KPNOPZQN
\`#w0 food3 false	OPPPTNNR
\`#w0 unknown1 false	XPOPPKOO
\`#w0 unknown3 false	MQNPONVQ
\`#w1 a false	TPPPPOMP
\`#w1 chatter false	XOPOONNO
\`#w1 chatter true	XPPPPJOP
\`#w1 chatter undefined	VPPPOMOP
\`#w1 detail false	JPOPOZOP
\`#w1 detail(- false	LOPPNZNP
\`#w1 food() false	NOOPOXNP
\`#w1 food() undefined	JQPPOSTP
\`#w1 measure false	WOPPOMMP
\`#w1 unknown1 false	VPPPPJPP
\`#w1size food() false	NOOPPVNP
\`#w2 #w1 false	NPPPOPTP
\`#w2 ^ undefined	QOOOOMVQ
\`#w2 chatter false	TOOOOKVO
\`#w2 chatter true	XNPPPNMO
\`#w2 chatter undefined	KPPPPOVP
\`#w2 chatter(- true	ONPPPTPP
\`#w2 detail true	MMOPPSTP
\`#w2 detail() false	KMPPPZOP
\`#w2 detail(- true	OLPPOYOP
\`#w2 energy false	MNPPPMPY
\`#w2 food() false	MTOPQNRP
\`#w2 food() true	RKMOM]NO
\`#w2 food(- false	MVPPQMOP
\`#w2 food(- true	MLOOO^MO
\`#w2 food1 false	RUPPPKOP
\`#w2 food2 false	LOPPOURP
\`#w2 unknown1 false	TPPPPOLP
\`#w2 unknown2 false	LSPPPSOP
\`#w2 unknown2 true	QVPPPIPP
\`#w2 unknown3 false	ORSPROMO
\`#w2size food() true	OOPPOUOP
\`#w3 #w4 false	TOPPPNPP
\`#w3 #w4 undefined	VPPPNNOP
\`#w3 chatter false	TQPPOKQP
\`#w3 detail() true	LOPPPVOP
\`#w3 detail(- true	LOPPPWOP
\`#w3 food() false	PRPPSMNP
\`#w3 food() true	MKPPQZNP
\`#w3 food() undefined	XQPPPGPP
\`#w3 food(- true	PNPONWOO
\`#w3 food2 false	OUPPPLPP
\`#w3 unknown1 false	UPPPONOP
\`#w3 unknown2 false	KPPPPVOP
\`#w3 unknown3 undefined	KPPPNPXP
\`#w4 chatter false	WNPOOOOO
\`#w4 food() true	MKPPPYPP
\`#w4 food(- true	NOOPPUPP
\`#x2 food() false	PPOPOPTO
\`a aunit false	NPPPSMSP
\`a chatter false	QOPOPMUO
\`a chatter undefined	QPPPRKSP
\`a chatter(- false	IPPPQXOP
\`a detail undefined	RPPPPKPS
\`a detail(- false	POPPNUNP
\`a food() false	ROOOOUMO
\`a food() undefined	LOOOQWPO
\`a food(- false	IOPPQ[MP
\`a food1 false	VPPPOIRP
\`a food3 undefined	KPPPPVPP
\`a unknown1 false	YPPPPHPP
\`a unknown2 false	TPPPPLQP
\`aexact chatter false	VOPPMOPP
\`asize #w1 undefined	PPOPPLTP
\`asize chatter false	UPPPOKQP
\`asize chatter(- false	MOPPPUPP
\`asize detail(- false	LOOOOXOO
\`asize food() false	NOOOOVOO
\`asize food() undefined	POOPOTOP
\`aunit #unit false	QPPPPLSP
\`aunit ^ undefined	POOOPMRT
\`aunit a false	POPPPMUO
\`aunit chatter(- false	JOPPPXPP
\`aunit detail false	POPPPVLP
\`aunit detail(- false	LOOOOZNO
\`aunit food() false	LOOON\\NO
\`aunit food() true	POOPOVMO
\`aunit food() undefined	NNOOOWQO
\`aunit food(- false	PPOOOVNO
\`aunit food(- true	XPPPPIOP
\`aunit food3 undefined	KPPPPVPP
\`aunit unknown1 false	VPPPPKPP
\`aunit unknown3 undefined	KPPPPXNP
aabsent  chatter	XPPPIPPP
aabsent  detail	PQIVPPPP
aabsent  food()	OMPMVPPP
aabsent  food-)	KMNO]POO
aabsent  food3	LOOOWPPP
aabsent  unknown3	MQNOUPPP
aabsent and food()	OIM^NPPP
aabsent and food(-	PNNUNPPP
aafter  #unit	MOPPPVQN
aafter  aunit	TPPPPPLP
aafter  chatter	_JQOJOOO
aafter  detail	MKZRMOOO
aafter  detail(-	PXLPNPPP
aafter  figure	UNOPOPOP
aafter  food()	XXJOHPOP
aafter  food(-	Q\\KOKPOP
aafter  food1	VMRPKPPP
aafter  food2	UJWPKPPP
aafter  food3	YOLPMPOP
aafter  measure	MQPOLJ\`M
aafter  measure()	OOOONM]L
aafter  unknown1	VMOPOPPP
aafter  unknown3	XMNQMOOO
aafter and a	JPPPPWPP
aafter and detail(-	PVLPOPPP
aafter and food()	NYNPMPPP
aafter and food(-	OXMONOOO
aafter and unknown3	OTNPPPPP
aafter colon #exact	PPPPPNSO
aafter colon detail	OOUPOPPP
aafter comma #unit	OOPPPVLP
aafter comma detail	TQPPLPPP
aafter comma detail(-	OXLOOOOO
aafter comma energy	PPPPPRSL
aafter comma food()	OVOONOOP
aafter comma food(-	OTQONPOO
aafter comma measure(-	PROPPPPP
aafter comma unknown2	VNNPPPPP
aafter comma unknown3	NVOOOPOP
aafter line food()	OZJONPPP
aafter line food(-	PVNPOPPP
aafter line food3	VRLPNPPP
aafter stop detail(-	PUMPOPPP
aafter stop food()	OXKPOPPP
aafter stop food(-	PUNOOPOP
aafter with chatter	NPTOOPPP
aafter with detail	OWJPPPPP
aafter with detail()	PLWPNPPP
aafter with food()	NTROMPOP
aafter with food3	USIPOPPP
aafter with measure	WONOONOO
aafter with unknown3	RTLOOPPP
abefore  #04	IZPPPOPP
abefore  #05	IWOPORPP
abefore  #unit	PWPPPIPP
abefore  #w0	NMPPPUPP
abefore  #w2	OSPPPOPP
abefore  #w3	OUPPPLPP
abefore  a	VPPPPKPP
abefore  chatter	QTOONOPO
abefore  chatter()	KSWONOOO
abefore  chatter(-	N]QNLNNN
abefore  detail	WVNNLNOO
abefore  detail()	ZQNOLNOO
abefore  detail(-	O\\RNKNNN
abefore  energy	NMPPOVSM
abefore  food()	LdWMGMMM
abefore  food(-	L_TNJNNN
abefore  food1	QRRONOOO
abefore  food2	SXNOLOOO
abefore  food3	M\\POLOOO
abefore  measure	MRPOMYMO
abefore  measure()	OOOOOYMO
abefore  measure(-	LWTOMOOO
abefore  milk()	MYOPNOOO
abefore  milk(-	NWROKOOO
abefore  seller	GZRPOOPO
abefore  seller(-	NXQONOOO
abefore  unknown2	XRMONOOO
abefore  unknown3	M]NOMOOO
abefore with food()	OHZPPPPP
aname  #0.002	TOPPNPOP
aname  #0/00	QOQPMOUO
aname  #01	NPPPONWO
aname  #01size	OPPPNOVP
aname  #02	POPOPLVP
aname  #02size	POPPNOVP
aname  #03	POOOQLVO
aname  #04	NOQPSNSP
aname  #05	PMMOTQSO
aname  #exact	OOOOOLXP
aname  #unit	PNPOMOXN
aname  #w0	POQONNSQ
aname  #w1	LPPPROSQ
aname  #x1	OOOPMPVP
aname  #x2	OOOOMOXO
aname  #x3	OOOPMPVP
aname  a	MPPPXPMP
aname  aunit	MPPPLQWO
aname  chatter	MOQNYONO
aname  chatter(-	QMPOWOOO
aname  chatter--	MNROXONO
aname  detail	PMQPWONO
aname  detail()	KOROWOOO
aname  detail(-	PNLOZOOO
aname  detail--	NMPO[ONO
aname  energy	OOPOPNWN
aname  food()	MOKMaONO
aname  food(-	OKNO\\OOO
aname  food-)	JRNMbMLM
aname  food--	NPQNYNMN
aname  food1	KOOOZONO
aname  food2	LPON\\ONO
aname  food3	NOOOZONO
aname  measure	NOQNYNON
aname  measure()	RNNOYNMO
aname  measure(-	OLOOYPOO
aname  measure-)	OONPVOOP
aname  measure--	ONOOYONO
aname  milk()	OOOPUPOP
aname  milk(-	PLOPXPOP
aname  milk-)	OMOPVOOP
aname  seller	TMQPPPOP
aname  unknown2	QPOOTONO
aname  unknown3	QNNPWONO
aname and #02	JOPPOXQO
aname and #04	NOPPNUPP
aname and #exact	OPPPOVMO
aname and #unit	OOPOOXMO
aname and #w2	MNOONVSO
aname and a	ROPOMSPO
aname and aunit	UNOONTMO
aname and chatter	URNOOOOO
aname and chatter(-	OPOOTOPO
aname and detail	OVHOVOOO
aname and detail()	NUNOROOO
aname and detail(-	OUIOVOOO
aname and energy	PSPPNTMO
aname and food()	N]COWOOO
aname and food(-	OXGOVOOO
aname and food-)	LRMOZNOO
aname and food--	NOOOYNOO
aname and food1	KUNPTOPP
aname and food2	MSJOXOOO
aname and food3	LOLPYPPP
aname and measure(-	OTOPNOPP
aname and unknown1	VPPPKPPP
aname and unknown2	VPOOMOOO
aname colon #01	LPOPTNTP
aname colon #02	MPOPOOWP
aname colon #03	KPOPSRQP
aname colon #unit	OPNPQMVO
aname colon aunit	PPPPPKUP
aname colon chatter	UOROMOOO
aname colon chatter(-	PLVPOPPP
aname colon detail	PMSOSPOO
aname colon detail(-	PKYPMPPP
aname colon energy	OPOOONWN
aname colon food()	PIYOPOOO
aname colon food(-	OHVOTPPP
aname colon measure	VPPPNMPO
aname colon measure(-	PLWPOPPP
aname colon seller	LONPXPPP
aname colon unknown3	PMUPOPPP
aname comma #01	SPPPOTLP
aname comma #exact	NOOPOURM
aname comma #w2	LLOONXUO
aname comma a	WOPPNKRP
aname comma chatter	RMSOSOOO
aname comma chatter(-	OZOOLOOO
aname comma detail	NMUNVOOO
aname comma detail()	RONOUOOO
aname comma detail(-	QTOOOOOO
aname comma energy	OOOPNSUM
aname comma food()	QYJNQOOO
aname comma food(-	O\\KONOOO
aname comma measure	SMROROOO
aname comma measure(-	OYNOMOOO
aname comma seller(-	OZMOMOOO
aname comma unknown1	MOQOUPOO
aname comma unknown2	NPYOMOOO
aname comma unknown3	PXOOLOOO
aname line #02	UOPPOPMP
aname line #exact	OOPPPXLO
aname line #unit	TNPPPUKO
aname line chatter(-	OWNONOPO
aname line detail(-	O\\JOMOOO
aname line food()	P\\JOMOOO
aname line food(-	OaGOLOOO
aname line unknown3	QSNOOOPP
aname stop #02	LPPPPUPP
aname stop chatter	ZNNOMOOO
aname stop detail	TNIPVPPP
aname stop detail(-	OSPOOOOO
aname stop food(-	OWOOMPPO
aname stop unknown2	WONPNPPP
aname stop unknown3	OWNONPPO
aname with #01	OPOPPVMP
aname with #02	POOPOVMP
aname with #exact	OOOPOZJO
aname with #unit	OONOOZLO
aname with aunit	PNOOPWNO
aname with chatter	VLQORNOO
aname with detail	QQOOSOOO
aname with detail(-	OPTOQOOO
aname with food()	RQPNUNNN
aname with food-)	MQROVNOO
aname with food2	SNRORNOO
aname with food3	UPQONOOO
aname with measure	TNQOPRNO
aname with seller	SNSPNPPP
aname with unknown1	UPOOOOOO
aname with unknown2	VMRONOOO
aname with unknown3	WMROMOOO
apart  #02	MPOPWPMP
apart  #w0	SPQPRMNP
apart  #w1	\\POPNKNO
apart  chatter	KNMO]OOO
apart  chatter()	VMNPPPPP
apart  chatter(-	OKVOQPPP
apart  detail	TIOPVOOO
apart  detail()	ONNPVPPP
apart  detail(-	PEYOTPPO
apart  energy	PPPPPPJV
apart  food()	OCTM\`OOO
apart  food(-	OB\\OTPPO
apart  food-)	LNPN^NNN
apart  food--	NNOOXOOO
apart  food1	OOPOUPOO
apart  food2	MLMN_OOO
apart  food3	KLTOXOOO
apart  measure	KOQO^JOQ
apart  measure()	OOPPWNNO
apart  measure(-	PMVPNPPP
apart  seller(-	POTPNPPP
apart  unknown2	IONP\\POO
apart  unknown3	KKUOXPOO
apart and a	XPOPPJPP
apart and chatter	POTPNPPP
apart and chatter(-	OMUPOPPP
apart and detail	SLTOQOOO
apart and detail()	MNVOQOOO
apart and detail(-	OKYOPOOO
apart and food()	LCiOLOOO
apart and food(-	OCbONPPP
apart and food-)	OOXPLPPP
apart and food2	NLaOGOOO
apart and food3	JMbOIPOO
apart and measure	OPVPONOP
apart and measure(-	PMVPOPPP
apart and unknown2	IPQPWPPP
apart and unknown3	IJ_POPPP
apart colon food()	OTOPOPPP
apart comma #0/00	PPOPPQMT
apart comma #exact	OPOPPQLU
apart comma #unit	OOOOOQPS
apart comma chatter	XOROKOOO
apart comma chatter(-	PJXPPPPP
apart comma detail	NO]QFPOO
apart comma detail()	MOYOMOPO
apart comma detail(-	PMVPOPPP
apart comma food()	MJdOJOOO
apart comma food(-	OF^OOPPP
apart comma food2	NNZPKPPP
apart comma food3	NM\\OKPPP
apart comma measure	OOQOKQRT
apart comma measure(-	PMTPPPPP
apart comma unknown1	[ONOJPOO
apart comma unknown3	NIZPOPPP
apart line detail(-	PLUPOPPP
apart line food()	OKYPNPPP
apart line food(-	PJWPPPPP
apart stop food()	PXKPNPPP
apart stop unknown2	KOXPOPPP
apart with a	RPPPNQPP
apart with chatter	TOQPMPPP
apart with detail	NNZOMPPP
apart with detail()	NOTPOPPP
apart with food()	PRXOJOOO
apart with food3	RMUONPOO
apart with measure	MOVPNQNO
apart with unknown3	TLROOPPP
atalk  #0/000	ROPPPPPP
atalk  #01	VOOOPNNQ
atalk  #02	VOPOOPMP
atalk  #03	WOOOONOP
atalk  #04	SNQOOOSO
atalk  #05	XLONNNOS
atalk  #w1	UOOOONQO
atalk  #w1size	NOPPPVNP
atalk  #w2	UNNOOSNO
atalk  #w5	ZMOOONNO
atalk  a	VOOOOMQO
atalk  chatter	cQOT@NNN
atalk  chatter()	YKOOPOOO
atalk  chatter--	VNPPLPPP
atalk  detail	[PQQGOOO
atalk  detail()	WPPOLOOO
atalk  detail(-	LXSSJNOO
atalk  food()	WWTV?MNN
atalk  food(-	QYQSHNOO
atalk  food-)	aQQQ=OOP
atalk  food--	XOPPJPPP
atalk  food1	bMOOHNNN
atalk  food2	_PNTENNN
atalk  food3	YPQQIONO
atalk  measure	YONOITPN
atalk  measure()	RMOOMUQO
atalk  measure-)	KNPPPWPP
atalk  seller	YNNOOOOO
atalk  unknown1	_LPNMNNN
atalk  unknown2	\`LROINNN
atalk  unknown3	[MPQLNNN
atalk and #02	VPPPPKOP
atalk and #w1	IPPPPXPP
atalk and aunit	KPPPPUPP
atalk and chatter	WOOOOOOO
atalk and detail	XMPOLPPP
atalk and food()	\`JKOMPPP
atalk and food(-	NVMPPPPP
atalk and food-)	\\KOPKPPP
atalk and food2	YNMPNPPP
atalk and food3	\\LKPNPPP
atalk and unknown3	YLMPOPPP
atalk colon #00	YMOOOOOO
atalk colon #01	WPPPONNP
atalk colon #02	UOPPOQLP
atalk colon #03	[OOPOIOP
atalk colon #04	ZOOONMNO
atalk colon #05	[MNONOON
atalk colon detail	LVOPPPPP
atalk colon energy	NOPPOOLY
atalk colon food()	PSROOOOO
atalk colon food(-	PVMPOPPP
atalk comma #01	MPPPPOUP
atalk comma #02	OOPPPNUO
atalk comma #exact	TPPPPHSR
atalk comma #unit	NOPPPQWM
atalk comma a	MPPPPUOP
atalk comma aunit	KOPPPSVO
atalk comma chatter	\`LLONOOO
atalk comma detail	ZNJQNPPP
atalk comma energy	ROPPPMNU
atalk comma food()	WNQONOOO
atalk comma food2	[MMOOOOO
atalk comma measure	TOPPOONQ
atalk comma unknown1	[MOOMOOO
atalk comma unknown2	]NJOOOOO
atalk comma unknown3	\\HNOOPOP
atalk line #01	UPPPPMOP
atalk line food()	NVMPPPPP
atalk line food(-	OTMPPPPP
atalk stop #03	KPPPPRSP
atalk stop a	JPPPPWPP
atalk stop aunit	NOPPPVNP
atalk stop chatter	YMOOOOOO
atalk stop food2	WNNPNOPP
atalk stop food3	YOLONPOP
atalk stop unknown2	XNNOOOOO
atalk with #unit	UOOOOULN
atalk with #w0	UONPOSMN
atalk with aunit	VOOOOQNO
atalk with chatter	[NMONOOO
atalk with detail	QNWONOOO
atalk with detail(-	PMVOOOPP
atalk with food()	TL]NJONO
atalk with food(-	NJ]OMOOO
atalk with food1	XNPOMOOO
atalk with food2	TNVOLOOO
atalk with food3	QKYONOOO
atalk with measure	WOPOOLPO
atalk with measure(-	OLXPOOPP
atalk with unknown1	SROOOOOO
atalk with unknown2	TOSONOOO
atalk with unknown3	UJVOOOOO
aundefined  #exact	PNPPPSOP
aundefined  detail()	MVPPONPP
aundefined  detail(-	RSOPONPP
aundefined  food()	SUMOONPO
aundefined  food2	PTOPOOPP
aundefined  food3	OUOPONPP
aundefined  seller	PTPPONPP
aundefined with a	UPPPPLPP
awhole  #exact	TPPPPLPP
awhole  chatter	XNOPMPPP
awhole  chatter(-	TLPPPPPP
awhole  detail	WNKPPPPP
awhole  food2	WNOPMPPP
awhole  food3	VNOPNPPP
awhole  measure	NPPPNPH]
awhole  measure()	OPPPOPJY
awhole  unknown3	VJPPPPPP
awhole comma food()	OSNPPPPP
awhole with unknown3	TNOPPPPP
babsent #exactg	OPPPPUON
babsent added	VPPPJPPP
babsent extra	VNOONPPP
babsent iced	MRJXOPPP
babsent no	VOOPLPPP
babsent small	OPPPPOUM
babsent sour	PLNXNPPP
babsent \u7c89	MOPPTPPP
bafter #0/001/2	POPPPTNP
bafter #02	TOOPORNO
bafter #03	QOPPPULP
bafter #exactg	OOPOPNWN
bafter #unitcup	PPPPPULP
bafter #unitteaspoon	PPPPPLUO
bafter #w2	QNOPPMUP
bafter a	MPPPOVOP
bafter air	KRSPPPPP
bafter bakery	TPMPPPPP
bafter banana	NVMPPPPP
bafter biscuit	YKMPOPPP
bafter black	PLUPPPPP
bafter boiled	LOVPPPPP
bafter bone	LNVPPPPP
bafter bowl	OOOONM]L
bafter butter	PLUPPPPP
bafter cabbage	PTMPPPPP
bafter chili	PTMPPPPP
bafter cob	UMPPNPPP
bafter coconut	PQPPPPPP
bafter cooked	NMVPPPPP
bafter cooky	SKSPOPPP
bafter cream	PLUPPPPP
bafter cup	OPPPOOVO
bafter dry	PJXPPPPP
bafter each	WNNPNPPP
bafter egg	RTKPOPPP
bafter energy	OPPPOUWG
bafter figure	VMOPOPOP
bafter glass	NPPPOOUO
bafter granola	PULPPPPP
bafter grape	SKRPPPPP
bafter hot	NVMPPPPP
bafter lentil	PRNPPPPP
bafter maple	OIXPPPPP
bafter mint	OULPPPPP
bafter multigrain	ONVPMPPP
bafter mustard	OUMPOPPP
bafter no	ZNOPJPPP
bafter nos	WMOPOPPP
bafter olive	PMTPPPPP
bafter pickled	PUKPPPPP
bafter plate	NPPPONXM
bafter podded	NNTPPPPP
bafter raw	OKWPPPPP
bafter restaurant	VNNPPPPP
bafter roll	YJPPMPPP
bafter salmon	PJWPPPPP
bafter sauteed	OULPPPPP
bafter shell	LPUPPPPP
bafter shredded	PTLPPPPP
bafter shrimp	PTLPPPPP
bafter skinless	PPJVPPPP
bafter skinon	MNVPOPPP
bafter soup	SKRPOPPP
bafter steamed	TOMPPPPP
bafter strawberry	PUKPPPPP
bafter teriyaki	PLUPOPPP
bafter tomato	PSNPPPPP
bafter whipped	LTSPNPPP
bafter whole	ROUPPPKP
bafter wholemeal	PTMPPPPP
bafter wing	VMPPNPPP
bafter \u5473\u589e	MTPPPPPP
bafter \u751c	MUOPOPPP
bbefore #03	IWPPPQPP
bbefore #04	IZPPPOPP
bbefore #05	IWOPORPP
bbefore #w0half	NMPPPUPP
bbefore #w3	OUPPPLPP
bbefore a	VPPPPKPP
bbefore almond	NVOPOPPP
bbefore arugula	PLTPPPPP
bbefore bag	ONPPPTPP
bbefore bagel	OXLPMPPP
bbefore baguette	PSNPPPPP
bbefore baked	H[NPOPPP
bbefore banana	MLYPOPPP
bbefore bar	MUPPONPP
bbefore bara	OLVPOPPP
bbefore beef	PLUPPPPP
bbefore black	KWPPOPPP
bbefore blue	LVOPPPPP
bbefore boiled	MUOPPOPP
bbefore bone	KVPPPPPP
bbefore bowl	OKPPOZMO
bbefore braised	MXLPPPPP
bbefore brewed	LTPPPPPP
bbefore bright	UMOPOPPP
bbefore brioch	PLTPPPPP
bbefore broccoli	PMSPPPPP
bbefore brown	LZLPOPPP
bbefore bun	POSPOPPP
bbefore buttered	NSPPPPPP
bbefore buttery	VKPPPPPP
bbefore cabbage	PULPPPPP
bbefore cafe	KVPPPPPP
bbefore can	OLPPOWOP
bbefore carrot	ONTPPPPP
bbefore cat	KUPPPPPP
bbefore cereal	VKOPPPPP
bbefore charred	WJPPPPPP
bbefore cheese	OTOPOPPP
bbefore chewy	VJPPPPPP
bbefore chia	PJVPPPPP
bbefore chicken	ORPPOPPP
bbefore chilled	VKPPPPPP
bbefore chocolate	OVLPOPPP
bbefore chole	PMSPPPPP
bbefore chopped	MVNPPPPP
bbefore chunky	ULPPPPPP
bbefore classic	UKPPPPPP
bbefore clementine	NTNPPPPP
bbefore cloud	VLOPPPPP
bbefore cold	ULPPPPPP
bbefore cooked	GYQPOPPP
bbefore cooky	LZMPNPPP
bbefore cool	XKOPOPPP
bbefore crackling	XIOPPPPP
bbefore creamy	XJOPOPPP
bbefore crisp	ZMNOOOOO
bbefore crispy	VKOPPPPP
bbefore cup	OLPPPVPP
bbefore custard	WLMPPPPP
bbefore date	MUNPPPPP
bbefore decadent	TLPPPPPP
bbefore deep	XIPPPPPP
bbefore dense	VKPPPPPP
bbefore diet	OWKPPPPP
bbefore dried	NUOPOPPP
bbefore dry	NVMPPPPP
bbefore duck	PULPPPPP
bbefore energy	LROPOUSM
bbefore english	NTOPPPPP
bbefore espresso	PLUPPPPP
bbefore feather	SMPPPPPP
bbefore fiber	KUPPPPPP
bbefore flaky	XIPPPPPP
bbefore flour	PMTPPPPP
bbefore fluffy	XJOPOPPP
bbefore fragrant	ULPPPPPP
bbefore freshly	VJPPPPPP
bbefore frosted	MTPPPPPP
bbefore frothy	WIPPPPPP
bbefore frozen	HPYPOPPP
bbefore full	VKPPPPPP
bbefore garlicky	TLPPPPPP
bbefore go	VLPPOPPP
bbefore golden	YIOPPPPP
bbefore gooey	TLPPPPPP
bbefore grandma	IWPPPPPP
bbefore grape	PTMPPPPP
bbefore grated	QSMPPPPP
bbefore gravy	PULPPPPP
bbefore green	LWPPOOPP
bbefore grilled	LRRPPPPP
bbefore gs	UKPPPPPP
bbefore hearty	UKPPPPPP
bbefore her	WKPPOPPP
bbefore herb	TLPPPPPP
bbefore his	VJPPPPPP
bbefore homemade	KVPPPPPP
bbefore iced	MWNPOPPP
bbefore instant	KWPPOPPP
bbefore isolate	OOTPPPPP
bbefore juicy	XINPPPPP
bbefore jumbo	PSTPPJPP
bbefore kimchi	PUKPPPPP
bbefore large	PVPPPJPP
bbefore leftover	SMPPPPPP
bbefore lemon	RKSPPPPP
bbefore luscious	UKPPPPPP
bbefore melting	ULPPOPPP
bbefore microwave	JVPPPPPP
bbefore mini	PUOPONPP
bbefore mochi	OLUPPPPP
bbefore more	WKOPOPPP
bbefore mugful	ULPPPPPP
bbefore multigrain	NUPPNPPP
bbefore my	TLPPPPPP
bbefore nana	LTPPPPPP
bbefore nest	XJOPPPPP
bbefore nigiri	PMSPPPPP
bbefore nip	TLPPPPPP
bbefore nonfat	LVPPOPPP
bbefore nutty	UKPPPPPP
bbefore oat	ONUPNPPP
bbefore old	TMPPPPPP
bbefore pack	OLPPPVPP
bbefore pastel	UKPPPPPP
bbefore pate	PTLPPPPP
bbefore patty	PMTPOPPP
bbefore pav	OIXPPPPP
bbefore peach	OXJPPPPP
bbefore pepper	YKMPPPPP
bbefore perfectly	ULPPPPPP
bbefore pickle	PVKPPPPP
bbefore pillowy	XJOPPPPP
bbefore piping	TMOPOPPP
bbefore plain	JSTPPPPP
bbefore pod	WIPPPPPP
bbefore point	ULPPOPPP
bbefore poppy	LTPPPPPP
bbefore ramekin	UKPPPPPP
bbefore rasher	VKPPPPPP
bbefore ready	LVPPPPPP
bbefore red	JZNPOPPP
bbefore regular	PWOPPJPP
bbefore rice	PNVPNPPP
bbefore ripe	XMLPOPPP
bbefore roasted	MXMPOPPP
bbefore roll	UJRPOPPP
bbefore salted	MWMPOPPP
bbefore savory	WIPPPPPP
bbefore schmear	ULPPPPPP
bbefore seaweed	PRNPPPPP
bbefore second	WLOPNPPP
bbefore seed	UKPPPPPP
bbefore serving	OMPPPUPP
bbefore shatteringly	TMPPOPPP
bbefore silky	WJPPPPPP
bbefore size	KVPPPPPP
bbefore sizzling	VKPPPPPP
bbefore slice	PMPPPTPP
bbefore sliced	KXMPPPPP
bbefore smoky	XIPPPPPP
bbefore sour	M[IPOPPP
bbefore spray	TLPPPPPP
bbefore steamed	KVOPPPPP
bbefore steaming	WIPPPPPP
bbefore sticky	WIPPPPPP
bbefore stroopwafel	LTPPPPPP
bbefore succulent	SMPPPPPP
bbefore sun	VLPPPPPP
bbefore sweet	RTMPOPPP
bbefore sweetened	KVPPOPPP
bbefore t	XHPPPPPP
bbefore tangy	WJOPPPPP
bbefore tart	ULPPOPPP
bbefore taste	ZFPPPPPP
bbefore tender	XLNPOOPP
bbefore teriyaki	PWJPPPPP
bbefore thick	SSPPOJPP
bbefore thin	RUNPOKPP
bbefore ting	LUOPPPPP
bbefore toasted	IWQPPPPP
bbefore toasty	SNOPPPPP
bbefore tofu	OJWPPPPP
bbefore tomato	WMNPOPPP
bbefore tortilla	PLUPOPPP
bbefore vegetable	PMTPPPPP
bbefore velvety	TLPPPPPP
bbefore wafer	NYJPOPPP
bbefore walnut	NWMPPPPP
bbefore warm	XIOPPPPP
bbefore white	NOWPMOPP
bbefore whole	OSSPOMPP
bbefore wholemeal	NNVPOPPP
bbefore wholesome	VJPPPPPP
bname #0.002	UOOPNPOP
bname #0.003	UOPPNPOP
bname #01	MOOOPQVO
bname #01size	OPOPNOVP
bname #02	ONOOORVO
bname #02size	OOOOMQUP
bname #03	OOOOPPUO
bname #04	QNPOTNQO
bname #05	QMMOUQRN
bname #exactg	NNNOORUP
bname #exactml	NOOPOTRN
bname #unitbottle	OOPPOWMO
bname #unitpump	PPWPPLNP
bname #unitscoop	PPPPPVKP
bname #unitshot	PPVPPQJP
bname #unittablespoon	OOOOOPUO
bname #w0a	OOOPMOXN
bname #w0half	OOPOPUTI
bname #w0shared	OPOPNMI^
bname #w0split	PPSPNLJZ
bname #w2	PLPOPRTN
bname #w2a	OOOPOTQO
bname #x1	OOOPMPVP
bname #x2	ONOOMOYO
bname #x3	OOOPMPVP
bname 1%	OPLPVPPP
bname 2	PKUPPPPP
bname 2%	NQKPVPPP
bname abalone	PIQPVPPP
bname about	UOOPOPPP
bname absolute	SPPPMPPP
bname across	UPPPLPPP
bname added	NOOOVPPP
bname aexactoz	POOOOUOO
bname after	WPOPJPPP
bname aioli	PVMPMPPP
bname air	LWPPNPPP
bname ajitama	PKVPPPPP
bname aka	YONPKPPP
bname all	IOVPRPPP
bname almond	OLRPTPOP
bname amul	MTPPOPPP
bname animal	LPRPRPPP
bname anko	PNTPNPPP
bname anna	VPNPMPPP
bname any	KPNPXPPP
bname applesauce	PVLPOPPP
bname arugula	PWLPNPPP
bname as	TPPPMPPP
bname asize	NOOOMTUO
bname asparagus	PUPPLPPP
bname at	UOTPHPPP
bname ate	UOOPMPPP
bname atop	TPPPMPPP
bname aunitbed	RPPPSKPP
bname aunitglass	MOPPPSQP
bname aunithandful	NPPPOMVP
bname aunitpot	MPPPOWNP
bname aunitside	UPPPPKPP
bname aunitspoon	WOPPPLOP
bname aussy	UPMPNPPP
bname avocado	PSIPUPPP
bname babybel	PSOPNPPP
bname bacon	PNNOVOOO
bname bagel	PGOPZPPP
bname bagged	LVPPOPPP
bname baguette	PLMPXPPP
bname bak	NMOPVPPP
bname bake	LOOOXPPP
bname bakewell	PPUPKPPP
bname ball	OOOPVOMP
bname balsamic	PVMPMPPP
bname bamboo	PVJPPPPP
bname bangkit	MOOPTPPP
bname bar	MOOP\\PJP
bname barista	KPVPPPPP
bname base	YPLPMPPP
bname batter	WOMPMPPP
bname battered	OMTPQPPP
bname bed	UOOPOOOP
bname beef	OLPPUPPP
bname been	LOOPVPPP
bname before	VPPPKPPP
bname bernaise	OWNPMPPP
bname berry	OXMPMPPP
bname beverage	MPOPTPPP
bname bhaat	PVNPMPPP
bname bhaji	PNOPSPPP
bname biscuit	MMOPWPPP
bname bit	SOPPMTNP
bname bitter	PKSPSPPP
bname black	LSROPOOP
bname blackcurrant	PKPPUPPP
bname blanket	NMNPYPPP
bname blueberry	ORTPKPPP
bname boil	KPPPUPPP
bname boiled	QTPPKPPP
bname bok	PWJPOPPP
bname bolognese	PMNPVPPP
bname bottled	PPKPVPPP
bname bowl	PMMO_MMO
bname box	POOPZOIP
bname bread	SLNPSPPP
bname breakfast	IMOP[PPP
bname brew	PLPPUPPP
bname brewed	VPMPNPPP
bname brickfield	UOPPLPPP
bname brine	MPXPLPPP
bname brioch	PJQPUPPP
bname brisket	PLYPKPPP
bname broken	MSSPNPPP
bname bry	WLOPNPPP
bname built	TPOPMPPP
bname burgerking	MOOPVPPP
bname burrito	OMPPTPPP
bname butter	OVKOTOOO
bname buttered	MWOPMPPP
bname buttermilk	OUPPLPPP
bname cab	SMPPPPPP
bname cacik	NVOPMPPP
bname cake	PMKPXPPP
bname calcium	NOMPWPPP
bname came	SPPPNPPP
bname cantaloupe	PTNPNPPP
bname caramel	NMVPPPPP
bname carnita	POUPMPPP
bname carrot	OUIPTPPP
bname casserole	PKMPYPPP
bname chamoy	MVOPNPPP
bname cheese	NNMOZPPP
bname cherry	QTNPNPPP
bname chewy	LPTPPPPP
bname chia	PVNPLPPP
bname chicken	OKTPTPPP
bname chikuwa	PUMPNPPP
bname chinese	QTKPQPPP
bname chocolate	QMSPQPPP
bname choi	NUNPOPPP
bname chow	OMNPVPPP
bname chunk	VPOPQMNP
bname clementine	UPMPMPPP
bname club	JQPPVPPP
bname coated	QOKPVPPP
bname cob	MNNPXPPP
bname cola	PLTPPPPP
bname collard	PUOPLPPP
bname combo	IOOPYPPP
bname condensed	PTNPNPPP
bname cone	MONPWPPP
bname congee	PKNPWPPP
bname consomme	NWLPNPPP
bname cook	MPNPUPPP
bname cooking	PNMPWPPP
bname cooky	MPLPWPPP
bname cool	RRNPNPPP
bname cored	MPTPPPPP
bname corn	OMSPQPPP
bname cornbread	PTRPJPPP
bname corned	PKXPNPPP
bname corner	VPPPMOOP
bname cottage	PXJPOPPP
bname courgetti	PVLPOPPP
bname couscous	PUMPNPPP
bname cracked	TPPPLPPP
bname creaming	LOUPPPPP
bname creamy	MNTPRPPP
bname creme	OPMPTPPP
bname crinkle	NVNPNPPP
bname crisp	PUMOPOOO
bname crispy	OJOPZPPP
bname croissant	ONNPVPPP
bname crumbled	TNSPLPPP
bname crunch	LONPVPPP
bname crushed	PSRPKPPP
bname crust	MOQOUPOP
bname cubed	PPTPLPPP
bname cup	OPOPXMNO
bname curtido	LVOPPPPP
bname custard	NNXPLPPP
bname dahi	PSTPJPPP
bname dai	VOOPLPPP
bname dairy	NONPVPPP
bname dal	RXLPKPPP
bname darjeeling	LUPPOPPP
bname dark	QMMPWPPP
bname dauphinoise	PUOPMPPP
bname decaf	OOMOVOOP
bname demi	PKSPSPPP
bname didnt	XMOPMPPP
bname diet	OSMOTOOO
bname diluted	UPQPJPPP
bname dip	QLNPTPPP
bname dog	JPPPWPPP
bname dressed	VSKPMPPP
bname dressing	RLPKXPPP
bname drink	EPPP\\PPP
bname dripping	SPPPMPPP
bname drop	NOOPVOOP
bname drumstick	OLQPTPPP
bname dry	OOVPMPPP
bname duck	OIUPSPPP
bname durian	PKNPWPPP
bname during	TPPPMPPP
bname dusted	UPNPMPPP
bname edamame	PVKPPPPP
bname edition	JPPPVPPP
bname egg	OQMPUPOP
bname energy	LOPOQPZL
bname english	OQMPUPPP
bname enrobed	XNOPLPPP
bname everything	JPRPTPPP
bname extra	VLMOROPO
bname ezme	NTOPOPPP
bname falafel	OKVPPPPP
bname fastfood	OPJPWPPP
bname fat	PNMOWPPP
bname figure	TLPOSPOO
bname fillet	MOUPUNMP
bname filling	KOOPWPPP
bname finely	MPUPNPPP
bname finger	NNRPVONO
bname first	UPPPLPPP
bname flaked	PUMPNPPP
bname flavored	ENMPaPPP
bname food	IOPPXPPP
bname for	TPOPNPPP
bname frappuccino	OKPPVPPP
bname free	OOOPUPPP
bname fresh	PNMPWPPP
bname freshly	YPMPKPPP
bname fried	OSMOTOOO
bname frite	NXMPMPPP
bname frittata	PKPPUPPP
bname frm	VOMPNPPP
bname from	SOPPNPPP
bname frozen	TRKOROOO
bname fruit	ONLPXPPP
bname fukujinzuke	KVOPPPPP
bname gao	JPUPPPPP
bname garden	KQRPQPPP
bname garlic	OUSPJPPP
bname gelato	PQLPSPPP
bname genmai	PUOPLPPP
bname georgia	UPNPNPPP
bname ghee	PWLPNPPP
bname gim	PWMPLPPP
bname glass	OMSOPTOO
bname glutenfree	OPLPUPPP
bname glutinous	PMSPPPPP
bname goat	PNNPTPPP
bname gomen	MVOPNPPP
bname goreng	NNOPVPPP
bname graham	PJQPTPPP
bname grande	OPOPMQRP
bname grated	OUMPOPPP
bname gremolata	LTOPPPPP
bname grilled	QNVPMPPP
bname guava	PLNPVPPP
bname gula	NKUPQPPP
bname had	TPOPMPPP
bname halfsugar	NNWPMPPP
bname halved	PPTPLPPP
bname ham	QLNPVPPP
bname hand	MLVPRPPP
bname handful	OPOPKUSP
bname hangover	TPPPLPPP
bname harissa	PMTPNPPP
bname has	VONPNPPP
bname hazelnut	PPUPKPPP
bname heaped	VPPPNPMP
bname high	LQOPUOPP
bname hijiki	PWNPKPPP
bname hole	MLMPZPPP
bname hollandaise	PUMPNPPP
bname home	RTOPLPPP
bname homemade	UOJPRPPP
bname honeycomb	PTLPQPPP
bname horseback	LPPPTPPP
bname horseradish	OSQPMPPP
bname hot	MTNOSPOP
bname hotdog	PKQPUPPP
bname hulled	OPVPKPPP
bname icecream	OUQPLPPP
bname icing	QKWONPPP
bname ie	VNOPNPPP
bname incl	WOOPLPPP
bname individual	KPPPUPPP
bname ingredient	VOLPOPPP
bname instant	QMLPWPPP
bname into	UPPPKPPP
bname italian	PPOPRPPP
bname item	TPNPMUMP
bname its	VONPNPPP
bname jacket	PIPPXPPP
bname jalebi	PTPPLPPP
bname jam	NUMPQPPP
bname jelly	QIMPYPPP
bname juice	NJRPVPPP
bname just	WOMPMPPP
bname kadala	PUPPKPPP
bname kala	POUPLPPP
bname kale	PQTPKPPP
bname kangkong	PVOPKPPP
bname kanten	NMWPNPPP
bname kat	VOMPOPPP
bname katsu	SLNPSPPP
bname kaya	PRSPLPPP
bname kenduri	UNOPNPPP
bname kernel	ONOPUPPP
bname kesar	OPVPLPPP
bname key	OOTPNPPP
bname khichdi	PLOPUPPP
bname kinako	OVNPMPPP
bname king	OONPTPPP
bname kinpira	PWNPKPPP
bname kraut	NMVPPPPP
bname kuah	PVLPNPPP
bname l	UOPPLMSP
bname large	NQRPKSQQ
bname latte	PNOPTPPP
bname lavosh	NUOPNPPP
bname layer	UOMPOPPP
bname layered	VPNPNPPP
bname leek	PJTPSPPP
bname leftover	UOMPNPPP
bname leg	JOSPVPPP
bname lemon	NSSPMPPP
bname lentil	PPNPSPPP
bname less	KPXPMPPP
bname lettuce	PPMPTPPP
bname level	MPYPLPNP
bname light	KSMPVPPP
bname lime	OTJPSPPP
bname lobster	OMPPTPPP
bname lol	SPPPMPPP
bname lotus	PNTPNPPP
bname lowsalt	OPIPWPPP
bname lowsugar	LOWPOPPP
bname lox	PXKPNPPP
bname mac	OYLPLPPP
bname man	OPPPQPPP
bname mango	OLVPPPPP
bname margarine	PJNPXPPP
bname margherita	POLPUPPP
bname marmalade	NVRPKPPP
bname marmite	OWOPLPPP
bname marshmallow	OOUPMPPP
bname masala	NKUPSPPP
bname mash	PUKPQPPP
bname matcha	PKVPPPPP
bname mate	JPPPVPPP
bname matki	PKUPPPPP
bname mature	OLMPWPPP
bname mcdonald	IROPXPPP
bname meal	INOPZPPP
bname meat	NMIO_OOO
bname meatball	ONPPSPPP
bname medium	PPRPMORO
bname mei	UONPNPPP
bname mike	OPTPMPPP
bname milk	NRNOWOOO
bname milo	PUOPLPPP
bname misir	ORRPMPPP
bname mix	PMOPVPPP
bname mixed	OITPTPPP
bname momo	SMTPMPPP
bname more	LOUPOPPP
bname moriawase	KPOPVPPP
bname muffin	RJNPVPPP
bname mulberry	TOOPOPPP
bname muscat	NOVPMPPP
bname mushroom	PLRPSPPP
bname mutton	PKVPOPPP
bname nacho	PLVPNPPP
bname nduja	PKPPUPPP
bname neep	OWMPMPPP
bname no	LNPOYOOO
bname nondairy	ONJPZPPP
bname noodle	RJTNSPPP
bname nut	OGOP\\PPP
bname oat	NRNOUOOO
bname oatmeal	PKMPYPPP
bname octopus	NOUPPPPP
bname off	VOPPKPPP
bname only	XOOPKPPP
bname open	WPPPJPPP
bname orange	RPUPKPPP
bname oreo	OLWPNPPP
bname original	OOLPVPPP
bname orzo	PKNPXPPP
bname other	LPOPVPPP
bname over	SPUPIPPP
bname pack	NPOPWOOP
bname pan	LPQPSPPP
bname pandan	OOUPMPPP
bname panini	PLPPTPPP
bname papad	PXNPJPPP
bname papaya	PUPPKPPP
bname pasta	QKOPVPPP
bname pastry	ONNPUPPP
bname patty	UNKPSPPP
bname pav	OKOPWPPP
bname peda	POWPKPPP
bname peel	IPRPUPPP
bname peeled	MOVPNPPP
bname perinaise	MWOPMPPP
bname pesto	POLPVPPP
bname petit	PVPPKPPP
bname pico	PTNPNPPP
bname pie	NNQPSPPP
bname pilau	PVMPNPPP
bname pizza	OJPPWPPP
bname plain	UQNPLPPP
bname plant	OPMPVPPP
bname plate	POOP]NGO
bname platter	KOOPWPPP
bname poached	MQUPLPPP
bname pod	JPPPVPPP
bname pomegranate	PUNPMPPP
bname pomfret	POTPMPPP
bname pork	OKTPSPPP
bname pot	NOPPXOLO
bname potato	OOOPUPPP
bname pouch	OPPPWPKP
bname powdered	SLNPTPPP
bname pre	LPLPXPPP
bname pressed	TNNPQPPP
bname promite	PUOPMPPP
bname prosciutto	PNUPMPPP
bname protein	KPNPXPPP
bname provolone	PJSPSPPP
bname puerto	OONPUPPP
bname puff	NLRPTPPP
bname pulled	SKUPMPPP
bname pure	WONPMPPP
bname purple	PXKPMPPP
bname quartersugar	NPWPLPPP
bname ragu	PJTPRPPP
bname ramen	OKPPVPPP
bname ramyeon	PKUPPPPP
bname ranch	PUIPRPPP
bname raw	QOTPMPPP
bname real	VMOPNPPP
bname reduced	TPPPLPPP
bname regular	NOUPJQSP
bname relish	PPTPLPPP
bname rendang	PTSPIPPP
bname restaurant	SOIPUPPP
bname rib	NLUPQPPP
bname rice	OXMOOOOO
bname rigatoni	PLOPVPPP
bname ring	OPPPUOMP
bname rinsed	NPVPLPPP
bname risotto	PIPPWPPP
bname roll	MNOPXPPP
bname romaine	UPPPKPPP
bname rose	PMUPNPPP
bname rutabaga	PTNPOPPP
bname s	VMPPNPPP
bname sage	MTOPPPPP
bname salad	OPMPUPPP
bname salmon	PKSPSPPP
bname salty	NTUPJPPP
bname sambal	PTOPMPPP
bname sandwich	RINPWPPP
bname sauce	SNNMUPPP
bname sauerkraut	NWLPOPPP
bname sauteed	RVKPMPPP
bname sayur	PVNPMPPP
bname scallion	PMPPTPPP
bname scooped	SNWPIPPP
bname sea	PKQPUPPP
bname seasoning	ONOPTPPP
bname seed	MLSPUPPP
bname separately	UPPPLPPP
bname set	LOOPXPOP
bname shaped	MOOPUPPP
bname shell	LOSPRPPP
bname shelled	NOVPMPPP
bname short	RPMPQPPP
bname shot	OPPPWMOP
bname shredded	OURPJPPP
bname side	RQNPOQPO
bname silken	ONUPMPPP
bname simmered	XPOPJPPP
bname sixinch	OPOPNNVP
bname skewer	TPPPMPPP
bname skin	HOTPUPPP
bname skinless	LOPTQPPP
bname skinon	POIRUPPP
bname sliced	SRRPKPPP
bname slimfast	PPLPTPPP
bname slow	WONPLPPP
bname small	OROOIQVO
bname smashed	PTQPKPPP
bname smoothy	PJOPWPPP
bname soaked	POVPJPPP
bname soda	OMTPPPPP
bname sofrito	OOUPNPPP
bname soft	RKUPOPPP
bname softened	SPQPLPPP
bname some	UMPPOPPP
bname somen	PLVPNPPP
bname soup	THQQRPPP
bname spear	OPPPUPMP
bname special	KONPXPPP
bname splash	PPPPKVOP
bname sponge	OOTPNPPP
bname spread	PNOPTPPP
bname sprinkle	NWOOOPOO
bname steamed	PTQPLPPP
bname steeped	UPMPNPPP
bname stew	PNNPUPPP
bname stewed	NQMPTPPP
bname still	XPMPLPPP
bname stir	UPOPLPPP
bname stomach	TPOPNPPP
bname strawberry	OKUPQPPP
bname strip	TPNPSMOP
bname studded	RPOPOPPP
bname stuffed	WLLPQPPP
bname sub	RKOPTPPP
bname subway	TNPPOPPP
bname sugar	OPOOSPPP
bname sugarfree	KRPQSPPP
bname summer	RRRPIPPP
bname sunday	TPNPNPPP
bname sundried	PLRPSPPP
bname super	MUOPOPPP
bname sweetened	QOJPVPPP
bname swiss	SMMPSPPP
bname tablespoon	OPPPMSQP
bname tabouli	PUNPMPPP
bname taco	POLPUPPP
bname tagliatelle	PKOPUPPP
bname tajin	OUOPMPPP
bname tall	NPOPMRUP
bname taro	POVPLPPP
bname tart	LPOPUPPP
bname tasty	PWNPLPPP
bname teh	PTOPNPPP
bname tempeh	PMTPPPPP
bname thai	RRKPQPPP
bname that	WPMPLPPP
bname thick	SOLPUOOO
bname thickened	UPPPLPPP
bname thin	MOQOXOMO
bname threeinone	MOOPVPPP
bname thum	PTPPMPPP
bname tiny	VPNPMOQP
bname to	UOOPNPPP
bname toast	NSMPTPPP
bname toasted	PNUPMPPP
bname toffee	OMUPNPPP
bname tofu	OOPPSPPP
bname tomato	PMOOWOOO
bname tonic	OHRPWPPP
bname too	SPPPNPPP
bname topping	KMOOZPPP
bname torn	NPYPJPPP
bname tortilla	POPPRPPP
bname tube	TPPPMPOP
bname turkish	OOMPUPPP
bname turmeric	POVPLPPP
bname type	JPOPWPPP
bname udon	PJPPVPPP
bname ulam	PTPPLPPP
bname ume	OOUPLPPP
bname uncooked	LOWPOPPP
bname under	SPPPNPPP
bname up	MOMPVPPP
bname usual	VONPMPPP
bname vada	PNNPUPPP
bname vanilla	KOTPSPPP
bname vegan	ONLPWPPP
bname vegetable	RMMPVPPP
bname vermicelli	PIQPWPPP
bname very	UPNPNPPP
bname vinaigrette	PTPPMPPP
bname vine	OPTPMPPP
bname waffle	RJNPVPPP
bname walnut	OMOPUPPP
bname was	VPPPKPPP
bname watermelon	PRTPJPPP
bname wensleydale	NNPPTPPP
bname wheat	MOOPVPPP
bname which	UPOPMPPP
bname while	UPOPMPPP
bname whipped	MRMOWOPP
bname whiskey	PNUPNPPP
bname white	MPOPUPPP
bname whole	OPQOTMPO
bname wife	MPOPVOPP
bname wiv	UNOPNPPP
bname wrap	QJNPWPPP
bname wth	VNOPNPPP
bname yam	PNSPOPPP
bname yoajung	UOPPLPPP
bname zero	QPKPTPPP
bname zi	UNNPOPPP
bname \u5634\u8fb9\u8089	PTNPMPPP
bname \u5929\u6c14\u597d\u51b7	TOPPMPPP
bname \u62cc\u996d	PUPPLPPP
bname \u70eb\u9752\u83dc	PVLPNPPP
bname \u8d70	UOOPMPPP
bname \u8d70\u8471	LOOWNPPP
bname \u91cc	XOMPLPPP
bname \u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
bname \u98df\u5497	UOOPMPPP
bpart #01	NPOOOSQR
bpart #02	MONPVSKR
bpart #exactg	PPOPOMTR
bpart #unitbowl	PPPPPOJX
bpart #unitbox	PPPPPNTN
bpart #unitcan	OPPPPOWK
bpart #unitcup	OPOPPUTK
bpart #unitpiece	PPPPPMJZ
bpart #unitpot	QPPPPPLS
bpart #unitpump	PPOPPTOO
bpart #unitscoop	PPOPPOVL
bpart #unitsquare	PPPPPPTM
bpart #w0half	QOPPQQNQ
bpart #w0shared	OPOPPNOU
bpart #w1	[POPNLNO
bpart a	TPOOOPOP
bpart anchovy	ONVPMPPP
bpart apricot	PNVPMPPP
bpart artichoke	OOVPLPPP
bpart at	UPMPOPPP
bpart avocado	PPRPNPPP
bpart bacon	PMUPOPPP
bpart baguette	PRUPIPPP
bpart baked	XPKPMPPP
bpart balsamic	PLXPMPPP
bpart bamboo	MNYPMPPP
bpart barista	LPTPPPPP
bpart basil	PMPPSPPP
bpart batter	UOKPRPPP
bpart been	KPVPOPPP
bpart between	XPOPIPPP
bpart bhaat	PNVPMPPP
bpart big	LPQPONUQ
bpart bit	MPNPXPOO
bpart bitter	PPSPMPPP
bpart blanket	OPNPTPPP
bpart bowl	OPNPWNOO
bpart bread	OTHPVPPP
bpart broth	OMPPUPPP
bpart brown	ONRPRPPP
bpart bun	PORKUPPP
bpart burdock	OPWPKPPP
bpart butter	NOWPMPPP
bpart cake	OPMPSPPP
bpart caramel	PRKPSPPP
bpart carrot	PMWPMPPP
bpart celery	PNVPMPPP
bpart chaa	PSMPPPPP
bpart chana	ONSPPPPP
bpart cheddar	PPTPMPPP
bpart chee	POMPTPPP
bpart cheese	ORQOPPPP
bpart cheong	PPMPTPPP
bpart cherry	OOJPXPPP
bpart chicken	PNMPUPPP
bpart chili	PMSPQPPP
bpart chinese	NNUPPPPP
bpart chipotle	PLWPNPPP
bpart chocolate	OKQPTPPP
bpart chutney	PMVPNPPP
bpart clove	OPUPLPPP
bpart coated	VPMPNPPP
bpart coating	OPMPTPPP
bpart coconut	OLWPNPPP
bpart coffee	ONVPMPPP
bpart cooked	VPMPNPPP
bpart cottage	PMSPPPPP
bpart crab	PPLPUPPP
bpart crazy	MOWPNPPP
bpart cream	OOTPOPPP
bpart crisp	MPSPQPPP
bpart crispy	KOYPNPPP
bpart custard	PRKPSPPP
bpart cut	MPRPRPPP
bpart dashi	LOUPPPPP
bpart day	KPUPPPPP
bpart de	OPLPVPPP
bpart didnt	UPMPOPPP
bpart diet	PMTPOPPP
bpart dill	POVPJPPP
bpart dough	NPNPVPPP
bpart drained	NOVPNPPP
bpart dressing	RPIPUPPP
bpart edamame	PNUPNPPP
bpart egg	OOSOQOOO
bpart energy	PPOPPSJU
bpart enoki	POTPMPPP
bpart extra	TQMPOPPP
bpart fat	OPMPTPPP
bpart filling	[ONPIPPP
bpart fish	RSKPPPPP
bpart fishcake	POUPMPPP
bpart flake	PPLPTPPP
bpart flavored	[OIPOPPP
bpart flaxseed	PRQPMPPP
bpart fried	TLPPQPPP
bpart fritter	OPLPUPPP
bpart frozen	NPNPUPPP
bpart garlic	PNQPRPPP
bpart ghee	PNTPNPPP
bpart gizzard	POUPLPPP
bpart glass	PKXPNPPP
bpart goji	POUPLPPP
bpart granola	PMUPNPPP
bpart grape	PMVPNPPP
bpart grated	NJZPOPPP
bpart green	ONVOPOOO
bpart guacamole	PQSPLPPP
bpart ham	PPTPMPPP
bpart hoisin	PORPOPPP
bpart honey	OQWPJPPP
bpart hot	KM[OOPPP
bpart ice	ONNPVPPP
bpart icecream	OPKPVPPP
bpart iced	MQYSGPPP
bpart included	TPPPLPPP
bpart inside	YOOPJPPP
bpart intestine	OPVPKPPP
bpart into	HPPPYPPP
bpart jackson	TOMPPPPP
bpart juice	UPJPRPPP
bpart kamaboko	NOUPOPPP
bpart kind	WPOPJPPP
bpart kraut	OOTPOPPP
bpart large	NPNPPOPU
bpart latte	PUJPRPPP
bpart layer	VPPPKPPP
bpart leftover	UPKPPPPP
bpart lettuce	OL[PKPPP
bpart long	NNUPPPPP
bpart lou	PPMPSPPP
bpart lowsugar	OPKPVPPP
bpart m	UNRPLPPP
bpart mango	PQMPRPPP
bpart masala	OQLPTPPP
bpart merah	PPLPUPPP
bpart mint	ONWPMPPP
bpart minus	VONPMPPP
bpart mix	LPOPVPPP
bpart mixed	WPLPMPPP
bpart mocha	POLPUPPP
bpart mustard	PNUPMPPP
bpart negi	OOTPNPPP
bpart new	PKUPPPPP
bpart no	^ONOIOOO
bpart nori	PMYPJPPP
bpart noryangjin	VPKPOPPP
bpart nt	TPMPOPPP
bpart oil	OQNPSPPP
bpart old	JPSPTPPP
bpart olive	PNWPMPPP
bpart onion	OOUPMPPP
bpart only	IPOPYPPP
bpart orange	PLRPSPPP
bpart over	TONPPPPP
bpart pak	PLTPPPPP
bpart papaya	PPLPTPPP
bpart passionfruit	PPUPKPPP
bpart paste	NOLPWPPP
bpart patty	SPHPUPPP
bpart peach	POLPTPPP
bpart perilla	NOVPMPPP
bpart pesto	PNVPLPPP
bpart pickle	PPUPMPPP
bpart pickled	MI\\POPPP
bpart pico	PMVPMPPP
bpart pie	PPLPUPPP
bpart pig	ONVPNPPP
bpart pineapple	OK[PKPPP
bpart pork	PNLPWPPP
bpart potato	ONTPPPPP
bpart powder	OOLPVPPP
bpart protein	RNLPTPPP
bpart purple	MOUPOPPP
bpart quinoa	PNWPMPPP
bpart red	NNSPRPPP
bpart regular	OPTPONNR
bpart remoulade	MOWPNPPP
bpart removed	LPPPTPPP
bpart ribbon	MPMPVPPP
bpart rinsed	NPTPNPPP
bpart roasted	MNTPRPPP
bpart roll	OPKPVPPP
bpart rolled	UONPNPPP
bpart rutabaga	OOVPMPPP
bpart sage	OPUPMPPP
bpart sago	OPVPKPPP
bpart salad	PJSPSPPP
bpart salt	OOLPWPPP
bpart salted	MNUPQPPP
bpart salty	OPLPUPPP
bpart sambal	PNVPLPPP
bpart sauce	QNKPVPPP
bpart sauerkraut	ONWPLPPP
bpart scallion	PNUPNPPP
bpart seaweed	PNVPMPPP
bpart seed	OOHPZPPP
bpart sev	PNVPMPPP
bpart shank	OPNPTPPP
bpart shell	OPOPTPPP
bpart shredded	NLVPPPPP
bpart shrimp	PNWPLPPP
bpart side	XRLPOLOO
bpart simmered	VPMPMPPP
bpart sixinch	OPNPPOVN
bpart skin	MPNPWPPP
bpart skinless	OOMWNPPP
bpart skinon	PPUPKPPP
bpart slice	PPNPWMNO
bpart small	NOPPPNNX
bpart soaked	UPMPNPPP
bpart soup	UOJPSPPP
bpart spinach	PMXPLPPP
bpart spring	PLUPPPPP
bpart steamed	NLWPOPPP
bpart strawberry	PMXPKPPP
bpart strip	OPNPVOOO
bpart stuffing	SPSPJPPP
bpart style	NPOPSPPP
bpart sushi	POUPLPPP
bpart sweet	MLXOQOOO
bpart sweetened	UPKPPPPP
bpart syrup	POKPWPPP
bpart tartare	ONUPOPPP
bpart tau	PMTPPPPP
bpart thick	MO\\PJNPP
bpart thigh	PPRPNPPP
bpart thin	OOXPLOOO
bpart tomato	ONSPPPPP
bpart topped	WOLPOPPP
bpart torn	QPKPTPPP
bpart tteok	PNWPLPPP
bpart udon	PPTPMPPP
bpart under	TPOPMPPP
bpart vegetable	PPTPLPPP
bpart vermicelli	POWPJPPP
bpart vibe	MPLPWPPP
bpart vinaigrette	PPKPUPPP
bpart washed	LPUPOPPP
bpart weight	TPOPMPPP
bpart whipped	ONWONPPP
bpart white	OMSPSPPP
bpart whole	NMRPLSTO
bpart wine	NOLPWPPP
bpart without	WONPMPPP
bpart wrapped	SPOPNPPP
bpart y	VPLPNPPP
bpart \u5206	OPLPUPPP
bpart \u5473	NOKPXPPP
bpart \u73cd\u73e0	PSNPOPPP
bpart \u8150\u76ae	OPUPMPPP
bpart \u9985	VONPMPPP
bpart \ub9db	OOMPUPPP
btalk #01	WNOOOPNP
btalk #02	XNOOOONO
btalk #03	[NOOOLOP
btalk #04	]LPOMLQO
btalk #05	^KNNMMNS
btalk #exactg	OOOOOSNS
btalk #exactkg	WPPPPNMO
btalk #unitbasket	VPPPPMNO
btalk #w0quarter	WPOPPLNP
btalk #w0shared	KOPPPXMQ
btalk #w0split	KPPPPVOQ
btalk #w0three	RPOPPNVK
btalk #w0two	NPOPPOTP
btalk #w2	TMNNOVPN
btalk #w2size	MOOOPSTP
btalk #w3	SNOOOQSO
btalk #w5	WMOOORNO
btalk a	UNOONQQO
btalk added	JPOXNPPP
btalk almond	KUQPOPPP
btalk anchovy	LPOVPPPP
btalk app	SNPPPPPP
btalk aunitbit	VPPPPNMP
btalk aunitbox	VPPPPOLP
btalk aunitcup	LPPPPPTR
btalk aunitfootlong	NWPPPKPP
btalk aunitpinch	XPPPPHPP
btalk aunitportion	RPPPPJTP
btalk aunitside	TPPPPOON
btalk aunitslice	JPPPPTTO
btalk aunitstick	VPPPPMON
btalk avocado	NTRPMPPP
btalk bacon	RSKSNPPP
btalk bag	TPPPOQLP
btalk bakery	RPOPPPPP
btalk banana	RSMPOPPP
btalk bar	YOOPLNPP
btalk basil	NMVOOPPP
btalk bean	YJOOOPPP
btalk beef	OPUPMOPP
btalk berry	POPPPPPP
btalk big	WJOPPMSP
btalk biscoff	LPTPPPPP
btalk blue	QPLSOPPP
btalk boondi	OTMPPPPP
btalk bowl	QMOOMWRN
btalk box	VOPPLPPP
btalk braised	MOTPPPPP
btalk bread	VKSQMPPP
btalk breadcrumb	OMUPOPPP
btalk brioch	NXKPPPPP
btalk bun	MONZLPPP
btalk burger	VKQPNPPP
btalk butter	UQNSKPPP
btalk cabbage	THVPOPPP
btalk cake	UOMOOPPP
btalk candy	SMSPMPPP
btalk caramel	WHQPPPPP
btalk casserole	LQSPPPPP
btalk chai	MVNPPPPP
btalk cheese	RMOWLPPP
btalk chicken	NTTPLOPP
btalk cilantro	MRMUPPPP
btalk cinnamon	TJSPPPPP
btalk coconut	RLTPOPPP
btalk coffee	VPMNPPPP
btalk cold	UNMQOPPP
btalk condensed	OLVPOPPP
btalk cooky	TPONOPPP
btalk cottage	LVOPPPPP
btalk cream	QLRROPPP
btalk creme	NOUPOPPP
btalk crepe	KRVONPPP
btalk crisp	UOOOOOOP
btalk crumble	VLOPPPPP
btalk crust	KPPWNPPP
btalk cucumber	LTPPPPPP
btalk curry	SLQQOPPP
btalk dal	LQTPPPPP
btalk diced	MTPPOPPP
btalk diet	WISOOPPP
btalk dip	VONONPPP
btalk dressing	LOUTMPPP
btalk drink	TPPPLPPP
btalk dry	NXKPOPPP
btalk edamame	NUOPPPPP
btalk egg	VRLQMPPP
btalk eggnog	JVPPPPPP
btalk energy	SNOOONNU
btalk extra	XOLPOPPP
btalk fat	PNPVMPPP
btalk fiber	RNPPPPPP
btalk figure	WPOONOOO
btalk fish	VNMPPPPP
btalk free	VLOPOPPP
btalk fresh	ORQPNPPP
btalk frijole	KPVPPPPP
btalk fruit	YLONNPPP
btalk garlic	VITNPPPP
btalk gherkin	ULOPPPPP
btalk gingerbread	KUPPPPPP
btalk goat	PMVPNPPP
btalk grated	NOUPNPPP
btalk greek	KTSPPPPP
btalk green	WRKONPOP
btalk grilled	JZNPOPPP
btalk half	TLPPPPPP
btalk ham	PJVROPPP
btalk hollandaise	KNWOPPPP
btalk hot	YMNOMPPP
btalk hum	NPPSPPPP
btalk hummus	LUPPOPPP
btalk iced	KTSPOPPP
btalk icing	MRPROPPP
btalk inch	QPPPOPPP
btalk instant	KVQPOPPP
btalk into	TPNPOPPP
btalk item	JOPPPWQP
btalk jam	ZNMLOPPP
btalk jar	WPPPOPLP
btalk jo	ULOPPPPP
btalk juice	UMNQOPPP
btalk karak	ULPPPPPP
btalk kcal	XNOLOPPP
btalk kimchi	UMNPPPPP
btalk lane	XOMONPPP
btalk large	MPOPPNWO
btalk leaf	VSNPMNNP
btalk lemon	XLMOPPPP
btalk lettuce	PIXOPPPP
btalk light	WMOPMPPP
btalk lime	VIQPPPPP
btalk little	UPPPPMOP
btalk lunch	TOOPOPPP
btalk mango	KVPPPPPP
btalk marinara	OULPOPPP
btalk mash	KPUPPPPP
btalk meal	YOOPJPPP
btalk milk	TKUQMPOO
btalk min	WNNOOPPP
btalk minced	LPUPPPPP
btalk minestrone	LTPPPPPP
btalk mini	HWQPPOPP
btalk mozzarella	NNUOOPPP
btalk muesli	LUPPPPPP
btalk munchy	UKPPPPPP
btalk mustard	WLONPPPP
btalk nasi	LVOPPPPP
btalk new	MVOPPPPP
btalk no	UOOPMPPP
btalk nut	VNNOOPPP
btalk nutella	NVMPOPPP
btalk oatmeal	NWMOPPPP
btalk oil	RLPVMPPP
btalk olive	SSIROPPP
btalk oyster	XJOOPPPP
btalk pad	XIPPOPPP
btalk papaya	LQSPPPPP
btalk parmesan	MTOPPPPP
btalk peach	SMROPPPP
btalk pickle	UKLTPPPP
btalk pie	WKOOOPPP
btalk pig	KTORPPPP
btalk pita	KOQVOPPP
btalk plain	MTPPOPPP
btalk plate	SOOOMPSO
btalk pm	UOOPMPPP
btalk pork	OSROMPPP
btalk port	UKPPPPPP
btalk portion	LPPPPPTP
btalk potato	WKUMMPPP
btalk protein	UUKOMPPP
btalk pumpkin	NMUPPPPP
btalk ratatouille	LUOPPPPP
btalk raw	MTOPPPPP
btalk restaurant	VNPPLPPP
btalk rice	ROQRMOOO
btalk ripe	WKPPOPPP
btalk risotto	LVPPOPPP
btalk roasted	RSOPMPPP
btalk salmon	NVNOPPPP
btalk salt	[KMPOPPP
btalk sauce	QORSKPPP
btalk scoop	MPPPPPTP
btalk sea	WLPOOPPP
btalk seabass	MWMPPPPP
btalk set	UNPPMPPP
btalk shell	KPPVPPPP
btalk shrimp	KUROPPPP
btalk skin	LPPVNPPP
btalk slice	HPPPNVUP
btalk small	KRPPPROR
btalk smoothy	MTPPPPPP
btalk soaked	VJPPPPPP
btalk special	RPOPOPPP
btalk spiced	TKQPPPPP
btalk st	WNNPNPPP
btalk steamed	JXOPPPPP
btalk sticky	PJXPPPPP
btalk still	TPNPNPPP
btalk store	ZKOOOOOO
btalk strawberry	NUNPPPPP
btalk strong	XLNPNPPP
btalk stuffed	LUPPPPPP
btalk sugar	XDSTNPPP
btalk sugarfree	KPTROPPP
btalk tea	TQNOOPPP
btalk tin	UPOPOPMP
btalk tip	UNOPOPPP
btalk topping	GRTTNPPP
btalk touch	VPPPOLOP
btalk tuna	NPWNOPPP
btalk up	UOPPMPPP
btalk vegan	JSSPPPPP
btalk vegetable	KTSOOPPP
btalk water	UPNONPPP
btalk white	OQSPMPPP
btalk wine	UOONPPPP
btalk wing	TMOPPPPP
btalk \u5976	NPOTOPPP
btalk \u7f8e\u4e43\u6ecb	LPPTPPPP
btalk \u9999	MPPTPPPP
bundefined #0/003/4	SRPPPKPP
bundefined #exactg	POPPPTNP
bundefined #unitfinger	OTPPPLPP
bundefined #unitpot	PUPPPKPP
bundefined #w0split	ONPPPUPO
bundefined 30%	SMPPPPPP
bundefined 5	TLPPPPPP
bundefined amul	LTPPPPPP
bundefined arugula	UKPPPPPP
bundefined aunitside	TPPPPLPP
bundefined b	UKPPPPPP
bundefined banana	JWPPPPPP
bundefined bfast	UKPPPPPP
bundefined bison	MSPPPPPP
bundefined blood	TLPPPPPP
bundefined bp	SMPPPPPP
bundefined brain	TLPPPPPP
bundefined brandy	UKPPPPPP
bundefined burnt	UKPPPPPP
bundefined celestial	LUPPPPPP
bundefined cereal	MSPPPPPP
bundefined champagne	UKPPPPPP
bundefined chippy	LTPPPPPP
bundefined club	KVPPPPPP
bundefined cocktail	UKPPPPPP
bundefined combo	KVPPPPPP
bundefined compose	LTPPPPPP
bundefined cooky	SMPPPPPP
bundefined costa	VJPPPPPP
bundefined costco	UKPPPPPP
bundefined crabby	UKPPPPPP
bundefined crispy	JVPPPPPP
bundefined ctr	MSPPPPPP
bundefined cu	KUPPPPPP
bundefined curry	KUPPPPPP
bundefined dabba	WIPPPPPP
bundefined day	SMPPPPPP
bundefined dessert	SMPPPPPP
bundefined dinner	UKPPPPPP
bundefined elevense	UKPPPPPP
bundefined foam	UKPPPPPP
bundefined free	TLPPPPPP
bundefined frozen	LTPPPPPP
bundefined fry	KVPPPPPP
bundefined full	JWPPPPPP
bundefined girl	TLPPPPPP
bundefined got	SNPPPPPP
bundefined grande	NNPPPUPP
bundefined graze	LTPPPPPP
bundefined gs	HXPPPPPP
bundefined gujju	LTPPPPPP
bundefined half	UKPPPPPP
bundefined harmless	MSPPPPPP
bundefined herring	MSPPPPPP
bundefined hoesik	UKPPPPPP
bundefined homemade	SMPPPPPP
bundefined hong	JWPPPOPP
bundefined innocent	KUPPPPPP
bundefined inside	JVPPPPPP
bundefined item	UOPPPLPP
bundefined jar	OVPPPKPP
bundefined konbini	LTPPPPPP
bundefined layover	TLPPPPPP
bundefined leftover	UKPPPPPP
bundefined london	LTPPPPPP
bundefined louisa	KUPPPPPP
bundefined madeleine	VJPPPPPP
bundefined manner	KUPPPPPP
bundefined marigold	KUPPPPPP
bundefined meal	TMPPPPPP
bundefined medium	NNPPPTPP
bundefined mint	TLPPPPPP
bundefined mon	TLPPPPPP
bundefined mr	UKPPPPPP
bundefined mtr	LTPPPPPP
bundefined new	TLPPPPPP
bundefined office	UKPPPPPP
bundefined olive	UKPPPPPP
bundefined open	LTPPPPPP
bundefined pack	NVPPPLPP
bundefined pad	KUPPPPPP
bundefined payday	TLPPPPPP
bundefined prof	TLPPPPPP
bundefined raw	MUOPPOPP
bundefined red	UKPPPPPP
bundefined regular	PMPPPTPP
bundefined rice	SMPPPPPP
bundefined saffola	LTPPPPPP
bundefined sage	TLPPPPPP
bundefined sahur	UKPPPPPP
bundefined salad	OQPPPPPP
bundefined salt	NSPPPPPP
bundefined saw	ULPPPPPP
bundefined scroll	LTPPPPPP
bundefined shady	UKPPPPPP
bundefined sheet	LVPPPOPP
bundefined short	VJPPPPPP
bundefined small	TMPPPPPP
bundefined soft	KUPPPPPP
bundefined soup	IWPPPPPP
bundefined sour	WIPPPPPP
bundefined steak	LTPPPPPP
bundefined sticky	MSPPPPPP
bundefined surf	LTPPPPPP
bundefined sweet	UKPPPPPP
bundefined tall	NNPPPTPP
bundefined tea	UKPPPPPP
bundefined tricep	TLPPPPPP
bundefined tuna	NNTPPPPP
bundefined twining	LTPPPPPP
bundefined upper	LUPPPPPP
bundefined vegetarian	KUPPPPPP
bundefined venison	ORPPPPPP
bundefined warm	JVPPPPPP
bundefined wendy	TLPPPPPP
bundefined wholefood	TLPPPPPP
bundefined yupdduk	LTPPPPPP
bundefined zi	SMPPPPPP
bundefined \u591c	VJPPPPPP
bundefined \u5988\u5988	UKPPPPPP
bundefined \u5c0f\u9f99\u867e	UKPPPPPP
bundefined \u663c	UKPPPPPP
bundefined \u9ed1	LTPPPPPP
bundefined \uc57c\uc2dd	SMPPPPPP
bwhole #02	SPPPPJSP
bwhole #exactg	WPPPPJPP
bwhole bowl	OPPPOPJY
bwhole energy	TPPPPPNO
bwhole plate	PPPPNPKW
cabsent name  	MNMQXQNO
cabsent name  and	OJM^MQPP
cabsent name  comma	UNORMPRN
cabsent name  with	PUNONQPP
cabsent part comma 	TPPPMPPP
cafter name  	ZXLOBPUL
cafter name  and	M^GOMSRM
cafter name  colon	OM[OLNRN
cafter name  comma	XYJNJQOM
cafter name  in	YNNPONPP
cafter name  line	O^HOMQQN
cafter name  madewith	PF\\POPPP
cafter name  on	YMPONOOP
cafter name  stop	SWLOMQNO
cafter name  with	LaJOMPOO
cafter name and and	OZKONOOO
cafter name colon colon	PXIPOPPP
cafter name comma 	WOOPNNQO
cafter name comma and	OTMPPSOO
cafter name comma comma	MfCOLUMN
cafter name comma stop	OTMPOROO
cafter name line line	O]JONQNO
cafter name stop 	VOOPNNQO
cafter name stop comma	NVMPOPPP
cafter name stop line	XNOPONPP
cafter name stop stop	NYNONPOO
cafter name with with	OXKPOPPP
cafter part  	QE\\PNPQP
cafter part  line	NUOPOPPP
cafter part colon 	PKUPPPPP
cafter part colon colon	PJVPPPPP
cafter part colon comma	N=dPPPPP
cafter part with 	ROOPNOTN
cafter part with comma	RSLPOQOP
cbefore name  	LgJNIQMN
cbefore name  and	PnANHONN
cbefore name  colon	P;gPOPPP
cbefore name  comma	OcKNKNNN
cbefore name  in	RVMPOMOP
cbefore name  line	OeEOMNOO
cbefore name  madewith	Q7iPOPPP
cbefore name  on	OTQPNPPP
cbefore name  stop	PbDONNOO
cbefore name  with	PVTNKNOO
cbefore name and and	MeCONOOO
cbefore name and with	NZIPPPPP
cbefore name colon and	PULPPPPP
cbefore name colon colon	PXJPOPPP
cbefore name colon comma	PZIPOPPP
cbefore name comma and	RaEOLNOO
cbefore name comma comma	Pm<NLONN
cbefore name comma stop	OWMPOOPP
cbefore name in with	OVLPPPPP
cbefore name line line	Nh@ONOOO
cbefore name on with	NWMPOPPP
cbefore name stop and	JbIONPOP
cbefore name stop comma	O\\FPOPPP
cbefore name stop stop	MbDONPOO
cbefore name stop with	PTMPPPPP
cbefore name with 	O\\HPNPPP
cbefore name with and	RaDOLPOO
cbefore name with comma	R[GONPPP
cbefore part  	OE]POPPP
cbefore part  and	OF\\POPPP
cbefore part  comma	QUKPOPPP
cbefore part  stop	PTOPNPPP
cbefore part  with	OWKPOPPP
cbefore part colon 	PB^PPPPP
cbefore part colon and	OJYPOPPP
cbefore part colon comma	P8jPOPPP
cbefore part colon line	PF[PPPPP
cbefore part colon stop	K_HPOPPP
cbefore part colon with	PLTPPPPP
cbefore part comma 	OIYPOPPP
cbefore part comma and	PHXPPPPP
cbefore part comma in	OMUPOPPP
cbefore part in with	OUMPPPPP
cbefore part line line	PD\\PPPPP
cbefore part madewith 	PHXPPPPP
cbefore part madewith and	O:hPOPPP
cbefore part madewith comma	QE[POPPP
cbefore part madewith in	PMSPPPPP
cbefore part madewith on	PIWPPPPP
cbefore part on and	PLTPPPPP
cbefore part with 	OI[POPPP
cbefore part with and	MK\\ONOOO
cbefore part with comma	OYMONOOO
cbefore part with in	PJVPPPPP
cbefore part with line	PZGPPPPP
cbefore part with stop	PTMPPPPP
cbefore undefined undefined 	OfIMJONM
cbefore undefined undefined colon	L]JOOPOO
cbefore undefined undefined comma	HbKONQOO
cbefore undefined undefined in	VMNOOROO
cbefore undefined undefined on	QXLONOOO
cbefore undefined undefined stop	HcKONOOO
cbefore undefined undefined with	XUKONNOO
cname name  	JOMIkJSI
cname name  and	OOCMgTLM
cname name  colon	O@aMXNQM
cname name  comma	QJUL^LPJ
cname name  in	cGPNQKNN
cname name  line	TYJNLWLM
cname name  madewith	I:pNNUMN
cname name  on	]KJNYLMN
cname name  stop	UPMNSPPM
cname name  with	L[PLQUJL
cname name  with or	MPPPTPPP
cname name and 	P@JOmMJS
cname name and and	UUKOMPOO
cname name and colon	PPPPPPIX
cname name and comma	]NKOJOLW
cname name and in	YKLOSOOO
cname name and on	\\MKPNOOP
cname name and with	QZIOMQOO
cname name colon 	ORIOVNUO
cname name colon and	OWNPLQPP
cname name colon colon	PTLPNPRO
cname name colon comma	L]LOMQOO
cname name colon with	OUOPNPPP
cname name comma 	IEKNjD\`K
cname name comma and	L[HNPWMN
cname name comma colon	NONOQG_M
cname name comma comma	Jq>ME\\LM
cname name comma on	TNLPUOOO
cname name comma with	LVHOYPOO
cname name in 	IIRO^POP
cname name in with	NVNPMQPP
cname name line 	MDINhKWN
cname name line and	OLNOYOOO
cname name line colon	NOOPQKTT
cname name line comma	OOTPMMPU
cname name line line	MgCNJVMN
cname name line madewith	POLPWPPP
cname name line with	NPIO[PPP
cname name on 	LJMO^QOO
cname name on comma	OMZPKPPP
cname name on with	L]GPQQPP
cname name stop 	MDLNhLSM
cname name stop and	QOLOSRQO
cname name stop colon	NNQPOKYO
cname name stop comma	QXIOLRRO
cname name stop in	XLNPNPPP
cname name stop line	UPPPPLOP
cname name stop stop	MbHOKSNN
cname name stop with	M[IOQPOO
cname name with 	SBGNlNHV
cname name with and	MpDNBSON
cname name with comma	\\TJOHQKS
cname name with in	WMOPMPPP
cname name with on	ZRLOKOOO
cname name with with	PRKPTPPP
cpart part  	MGYM]LON
cpart part  and	KHYOWQOO
cpart part  colon	PVKPPPPP
cpart part  comma	RPRPKPOS
cpart part  in	YMPOMNPO
cpart part  line	O[HONROO
cpart part  on	SLPORQOO
cpart part  with	McGOKPOO
cpart part colon 	NETN^NPN
cpart part colon and	LKZPPPPP
cpart part colon colon	OOUONNNS
cpart part colon comma	L@lOKRNN
cpart part colon in	MKZPMQPP
cpart part colon line	OAcPNPPP
cpart part colon stop	KSRPLLTS
cpart part colon with	OKYPNPPP
cpart part comma 	LILNhMMO
cpart part comma and	JI]OTOOO
cpart part comma comma	RI_OENSQ
cpart part comma in	PK\\ONMOO
cpart part comma madewith	OOTPNPPP
cpart part comma on	OH]PPMPP
cpart part comma with	NGcOKOOO
cpart part in 	PJLO]OOP
cpart part in and	TE\`PJNPP
cpart part in comma	QQPPNNKW
cpart part in with	MVNPNRPP
cpart part line 	PPMPTPPP
cpart part line line	PF[POPPP
cpart part madewith 	LHQO_PMQ
cpart part madewith and	O?oOGNOO
cpart part madewith comma	PJZOMQNR
cpart part madewith line	PVJPPPPP
cpart part madewith on	SMWPLMPP
cpart part madewith with	OYIPOPPP
cpart part on 	QNEO]PPP
cpart part on and	OLVPOQPP
cpart part on comma	POQPPPKU
cpart part on with	HN\\POPPP
cpart part stop and	PIWPPPPP
cpart part stop comma	OKXPOPNR
cpart part stop stop	QMVPNPPP
cpart part undefined 	NNQPUNQO
cpart part undefined and	PKWPNPPP
cpart part with 	OAXN]PMP
cpart part with and	OKeNFQNN
cpart part with comma	RPVNKQOP
cpart part with in	ZKNONQOP
cpart part with on	QKYPMPOP
cpart part with with	OXIPPPPP
ctalk name  	lGTV:IWH
ctalk name  and	fOFNGTON
ctalk name  colon	\\KXNNLKN
ctalk name  comma	XKQOKK[M
ctalk name  in	YOXNJMMN
ctalk name  line	QVLPNPOP
ctalk name  madewith	OIZPOPPP
ctalk name  on	aMNOMKOO
ctalk name  stop	TMTNLLYL
ctalk name  with	PT[MIPMN
ctalk name and 	jLKOFLC\\
ctalk name colon 	WNOOMPPP
ctalk name comma 	\`OMLJNQM
ctalk name comma and	RWNOJQOO
ctalk name comma in	VOOONPOO
ctalk name in 	VNPPNMSM
ctalk name line 	TNOTLPKT
ctalk name on 	WQPNNLRO
ctalk name stop 	]NNMMNOO
ctalk name stop stop	OWLPOPPP
ctalk name with 	cMJSFNFX
ctalk name with and	QXLOMPPP
ctalk name with comma	ROOONSNR
ctalk name with with	OVMPNPPP
ctalk part  	YJTXEKSO
ctalk part  in	LQSPPPPP
ctalk part  with	NOTPOPPP
ctalk part colon 	XGUSKPKT
ctalk part colon in	KJ[POPPP
ctalk part colon with	OOSPPPPP
ctalk part comma 	TF_TEPOO
ctalk part comma in	LG_POPPP
ctalk part comma with	NI^ONNOP
ctalk part in 	OPWONONQ
ctalk part madewith 	MNYPLOQP
ctalk part madewith in	OMTPPPPP
ctalk part on 	RLMXMPPP
ctalk part stop 	NPMUPPPP
ctalk part with 	ZOOUGOKS
ctalk part with and	JSSPORPP
ctalk part with comma	ONRPOQNT
ctalk part with in	OK\\OMPOO
ctalk part with with	NKWPOPPP
ctalk undefined undefined 	gQJKISHN
ctalk undefined undefined and	bNKNLOMN
ctalk undefined undefined colon	XUINMSLQ
ctalk undefined undefined comma	VUJMLWLN
ctalk undefined undefined in	^SLNMLNN
ctalk undefined undefined line	TRNPONOP
ctalk undefined undefined on	YRJNLVMN
ctalk undefined undefined stop	WVKMLWML
ctalk undefined undefined with	VVINJWMO
cundefined undefined undefined 	SXKMJZKN
cundefined undefined undefined and	WMOPONPP
cundefined undefined undefined colon	VQOPPMOO
cundefined undefined undefined in	URNPOMPP
cundefined undefined undefined line	OSNPOPLT
cundefined undefined undefined on	WOPPOLPP
cundefined undefined undefined stop	WLOPNQOP
cundefined undefined undefined with	ZIOPOPPP
cwhole name  	XPNOKMRQ
cwhole name  with	ZNOPOMOO
cwhole name and 	VOMPLPNT
cwhole name with 	QPPPOPMT
cwhole part  	SPNPOPLU
cwhole part colon 	UNOPNPNR
cwhole part comma 	MPPPOPMW
cwhole part with 	NPPPOPLW
cwhole undefined undefined 	aEOPOLPP
cwhole undefined undefined colon	WONPPPON
cwhole undefined undefined comma	ZMPPPLNP
dname   #0.003	UOPPNPOP
dname   #0.004	TPPPMPPP
dname   #0/00	POQOMOVO
dname   #0/000	UPOPNPOP
dname   #01	NPOONQVO
dname   #02	NOPOPPTO
dname   #02size	POPPNOUP
dname   #04	LOQORNUP
dname   #exact	POOOOPWM
dname   #unit	PNPOMQVN
dname   #w0	OOOONNZM
dname   #w1	NPOOQLWP
dname   #w2	SOPOPLTO
dname   #w2size	OPOOPLWP
dname   #w3	UOOOSKRO
dname   #x1	OOOPMPVP
dname   #x2	MOOONOYO
dname   #x3	OOOPNPVP
dname   alcohol--	PPMPTPPP
dname   aunit	ROOONNXN
dname   bread()	TLJQWPOP
dname   bread-)	QOWPJPPP
dname   cafe(-	NLPPWPPP
dname   cafe--	OOMOZOOO
dname   cereal()	OONQTPOP
dname   cereal(-	PIQPWPPP
dname   chatter	QOROUONN
dname   cheese()	MUOOPPOP
dname   cheese(-	OWOQKPPP
dname   detail	PMWQPONO
dname   dish()	SILPYPOP
dname   dish(-	TINPVPOP
dname   dish-)	SUMONOOP
dname   dish--	PWMOOOOO
dname   drink()	QVLPMPPP
dname   drink(-	OXLPNPPP
dname   egg()	OWMQMPPP
dname   egg(-	QTIOSOOP
dname   energy	POPOPPc?
dname   fish-)	PKOPWPPP
dname   food1	UMQOSONO
dname   food2	QORQQOMO
dname   food3	SROOTOMN
dname   fruit()	QVROIPOP
dname   grain()	OUOQMOQO
dname   grain-)	SJOPVPPP
dname   measure	SOOORNTM
dname   meat()	RMUONPOP
dname   meat(-	PLSPSPPP
dname   meat-)	MRQSNPPP
dname   milk()	NWLRNPPP
dname   milk(-	OWMOPOOO
dname   potato()	TTLONPOP
dname   potato(-	OWNPNPOP
dname   sandwich()	TFKO^PPP
dname   sandwich(-	OFTOXPOP
dname   sauce()	PZLPLPOP
dname   sauce(-	OYLTIOOO
dname   seller	UMROPONO
dname   shake()	PFNP]PPP
dname   shake-)	PSRPKPPP
dname   snack()	PSKQRPOP
dname   snack(-	PMQPTPPP
dname   snack-)	PQUPLPPP
dname   snack--	NOUOROOO
dname   soup--	OONOVOOP
dname   sweet()	UHTOROOO
dname   sweet(-	PDTOZPOO
dname   sweet-)	QPSPMPPP
dname   sweet--	OOUPPOOP
dname   unknown1	QOQOUONO
dname   unknown2	SPPOSONO
dname   unknown3	ROORSONO
dname   vegetable()	N[MQKOOO
dname   vegetable(-	OZKPLPOP
dname   yogurt()	QVPOKPPP
dname   yogurt(-	PPOPSPPP
dname  and #01	LPPPNYNO
dname  and #w2	MOOONUSO
dname  and alcohol(-	PROPPPPP
dname  and alcohol-)	ONOPUPPP
dname  and bread()	OXNPMPPP
dname  and bread(-	MTNPQPPP
dname  and cafe()	N\\OPGPPP
dname  and cafe(-	OZNPJPPP
dname  and chatter	UQNOOOOO
dname  and cheese()	POMOVOPP
dname  and cheese(-	PLPPTPPP
dname  and cured()	PLOPVPPP
dname  and cured(-	PMOPUPPP
dname  and detail	SSJOTOOO
dname  and dish()	NWOPMPPP
dname  and dish(-	ONNPVPPP
dname  and dish-)	OUOPNOPP
dname  and drink()	OPOPSPPP
dname  and drink(-	OYMOMOPP
dname  and figure	UNPPMPPP
dname  and food1	MSNPTOPP
dname  and food2	VOJOTOOO
dname  and food3	NUIOWOOO
dname  and fruit()	ORLOTPPP
dname  and grain()	OSNPPPPP
dname  and grain(-	PUOPMPPP
dname  and measure	MPOONXPO
dname  and meat()	SQKPRPPP
dname  and milk(-	PUNPNPPP
dname  and nut()	NOMPVPPP
dname  and potato(-	OWOPMOPP
dname  and sandwich(-	PGPPYPPP
dname  and sauce()	OMNQVPPP
dname  and sauce(-	PJNRWPPP
dname  and snack(-	PZMPIPPP
dname  and soup()	PXOPIPPP
dname  and spice()	SINQUPPP
dname  and spice(-	PKOPVPPP
dname  and sugar()	QJOQVPPP
dname  and sweet()	VRKRMPPP
dname  and sweet(-	RUNPKPPP
dname  and unknown1	URPOLPPP
dname  and unknown2	VPOONOOO
dname  and unknown3	YOLOOOOO
dname  and vegetable()	PNLPXOPP
dname  and vegetable(-	OUMOROOO
dname  and yogurt()	NWOPMPPP
dname  colon #01	TPOPSLOP
dname  colon #exact	OPOPQNUM
dname  colon bean()	PLUPOPPP
dname  colon bean(-	PKVPOPPP
dname  colon bread()	RMTPOPPP
dname  colon bread(-	PKYPNPPP
dname  colon chatter	UOROMOOO
dname  colon cured()	QLUPOPPP
dname  colon detail	PLWOPOOO
dname  colon dish()	PNRPQPPP
dname  colon dish(-	PKXPNPPP
dname  colon egg()	PMTPPPPP
dname  colon egg(-	PKUPPPPP
dname  colon energy	PPOPOOZJ
dname  colon fish()	PLVPOPPP
dname  colon fish(-	PMTPPPPP
dname  colon food3	OMNOYOOO
dname  colon fruit()	PIXPPPPP
dname  colon grain()	OLYPMPPP
dname  colon measure	XPPPNMMP
dname  colon meat()	RLSPPPPP
dname  colon meat(-	PLVPNPPP
dname  colon sandwich(-	PNUPNPPP
dname  colon sauce()	ONTPOPPP
dname  colon seller	LONPXPPP
dname  colon shake()	PPLPTPPP
dname  colon unknown3	PMUPOPPP
dname  colon vegetable()	OMQPTPPP
dname  comma #02	JPOPOPYO
dname  comma #exact	NOOPOPYL
dname  comma #unit	QOQOOLYL
dname  comma #w0	QOQOPMVN
dname  comma #w2	SPOPNMTO
dname  comma alcohol()	OH\\PNPPP
dname  comma aunit	RPOPOKXO
dname  comma cafe()	PKVOROOP
dname  comma cafe(-	PKXPMPPP
dname  comma chatter	ROQOTOOO
dname  comma cheese()	OPKPWPPP
dname  comma cured()	OTQPMPPP
dname  comma detail	PKSNWONO
dname  comma dish(-	QUOOMPOP
dname  comma egg(-	PVLPOPPP
dname  comma energy	OPOPNN_H
dname  comma fat()	SQJPRPPP
dname  comma fish(-	OULPQPPP
dname  comma food2	OOQOUOOO
dname  comma food3	OMSOTOOO
dname  comma fruit()	UMOPPPPP
dname  comma measure	SORORLQM
dname  comma milk(-	PVLPNPPP
dname  comma nut(-	PJUPRPPP
dname  comma powder(-	PVLPOPPP
dname  comma sandwich(-	OYMPMOPP
dname  comma sauce()	WOKPOPPP
dname  comma sauce(-	RLNQTPPP
dname  comma snack()	SUNPKPPP
dname  comma soup()	TTJPOPPP
dname  comma soup(-	ORRPNPPP
dname  comma sugar(-	RKOPTPPP
dname  comma sweet()	QMQPSPPP
dname  comma sweet(-	OZMPKPPP
dname  comma unknown1	NOPOVOOO
dname  comma unknown2	PNXOMOOO
dname  comma unknown3	SVPOKOOO
dname  comma vegetable()	QPJOWPOP
dname  comma vegetable(-	OVOONPOO
dname  comma yogurt(-	PXKPNPPP
dname  in #w1	VPPPPLOP
dname  in a	ZPPPOGPP
dname  in alcohol()	VMNPOPPP
dname  in aunit	SPPPPPNO
dname  in cafe()	PWJPPPPP
dname  in cafe(-	OXIPPPPP
dname  in chatter	POVOMPPP
dname  in cured()	OULPPPPP
dname  in dish()	PRKPRPPP
dname  in drink()	MSUPLPPP
dname  in food1	VNPPMPPP
dname  in food3	[MLPNPPP
dname  in fruit()	ULMPSPPP
dname  in measure	UPSPPKOP
dname  in meat()	SOKPSPPP
dname  in milk()	NNWPNPPP
dname  in milk(-	PUMPOPPP
dname  in sandwich()	WPMPMPPP
dname  in sauce(-	OLWPOPPP
dname  in soup()	MNXPMPPP
dname  in sweet(-	OKXPNPPP
dname  in unknown2	XPMPMPOO
dname  in unknown3	^JMONOOO
dname  in yogurt()	OLUPOPPP
dname  line #exact	PPPPPUMP
dname  line alcohol()	OWLPOPPP
dname  line bread()	PSNPPPPP
dname  line chatter	TOOPQOPP
dname  line dish(-	OVNPNPPP
dname  line egg()	PVJPPPPP
dname  line food2	TPNPOPPP
dname  line measure	QOOPPUNP
dname  line meat(-	PSNPPPPP
dname  line snack()	NVNPNPPP
dname  line sweet(-	OWMPNPPP
dname  line unknown3	QSOOOOPP
dname  line vegetable()	PTMPOPPP
dname  madewith a	KPOPOWPP
dname  madewith alcohol()	PMVPNPPP
dname  madewith bean(-	PIXPPPPP
dname  madewith bread()	PKXPMPPP
dname  madewith cereal-)	PPWPIPPP
dname  madewith chatter	LPPPUPPP
dname  madewith detail	NMUPRPPP
dname  madewith drink()	RLLPWPPP
dname  madewith drink(-	POUPMPPP
dname  madewith egg()	PKWPOPPP
dname  madewith fat()	PMNPVPPP
dname  madewith fat(-	POLPUPPP
dname  madewith fish()	PLVPNPPP
dname  madewith fish(-	PNSPOPPP
dname  madewith food2	NNYOMOPP
dname  madewith food3	MNUPROPP
dname  madewith fruit()	PKYPMPPP
dname  madewith grain()	PG[POPPP
dname  madewith grain(-	PJVPPPPP
dname  madewith meat(-	PJXPOPPP
dname  madewith milk()	PLTPPPPP
dname  madewith milk(-	PJWPPPPP
dname  madewith nut()	PKWPOPPP
dname  madewith nut(-	PNSPPPPP
dname  madewith potato()	PMUPOPPP
dname  madewith sauce()	PKWPOPPP
dname  madewith sauce(-	POLPVPPP
dname  madewith sugar()	PPUPKPPP
dname  madewith sweet()	PNVPLPPP
dname  madewith unknown3	JNZPOPPP
dname  madewith vegetable()	SJVPNPPP
dname  madewith vegetable(-	PKVPPPPP
dname  madewith yogurt()	PKWPNPPP
dname  on #03	UPPPONOP
dname  on a	PPPPXKOP
dname  on a sandwich-)	PPUPLPPP
dname  on aunit	RPPPSLPP
dname  on bread()	MSNOTPOP
dname  on bread(-	PNMPWPPP
dname  on chatter	WOOONOOO
dname  on food2	WNJPRPPP
dname  on fruit()	WNLPOPPP
dname  on grain()	MVOPNPPP
dname  on measure	VOQONONO
dname  on sauce()	ONSPPPPP
dname  on seller	SOPPOPPP
dname  on sweet()	VMMPQPPP
dname  on unknown2	UONOQOOO
dname  on unknown3	ZJNPOPPP
dname  on vegetable()	N[JPNPPP
dname  stop #01	QPPPSNOP
dname  stop #w0	NOOOOQWM
dname  stop a	XPPPPHQP
dname  stop chatter	[MMOMOOO
dname  stop cured()	SKSPPPPP
dname  stop cured(-	PUMPPPPP
dname  stop detail	QNOOTOOP
dname  stop egg()	PSMPPPPP
dname  stop food3	ZNKONPOP
dname  stop grain()	OLVPOQPP
dname  stop meat()	PNTPOPPP
dname  stop milk()	OMOPUPPP
dname  stop sauce(-	PLRPRPPP
dname  stop sugar()	UMPPOPPP
dname  stop sweet()	QVKPOPPP
dname  stop sweet(-	OWMPNPPP
dname  stop unknown2	XONPNPOP
dname  stop unknown3	PTOPOPPP
dname  with #01	OPPPPTNP
dname  with #02	MOOPPYMP
dname  with #03	OOOPPWLP
dname  with #exact	OOOPOYLO
dname  with #unit	MONPPZMO
dname  with #w1	NPPPOUOP
dname  with a	MOOPNXOP
dname  with asize	NOOPOWNP
dname  with aunit	QNOOOWNO
dname  with bean()	OJUPSPPP
dname  with bread()	OVMPOPPP
dname  with cafe()	TPMPOPPP
dname  with cereal()	OVLPOPPP
dname  with cheese()	QTKPQPPP
dname  with cured()	OMSOROPP
dname  with detail	PSROOOOO
dname  with dish-)	PVPPLPPP
dname  with drink()	OI_PIPPP
dname  with drink(-	PIZPNPPP
dname  with egg()	PTKPQPPP
dname  with fat()	PZGOQOPP
dname  with fish()	OKUPRPPP
dname  with fish(-	PIYPPPPP
dname  with food1	KSTOPOOO
dname  with food2	OQVOQNOO
dname  with food3	NTSONOOO
dname  with grain()	OUJOTPOP
dname  with grain(-	PTLPQPPP
dname  with measure	QQQOORNO
dname  with meat()	PMWPNPPP
dname  with milk()	OMXPNPPP
dname  with nut()	PQOPQPPP
dname  with or unknown1	MPPPTPPP
dname  with potato()	PTKPQPPP
dname  with potato(-	PWKPOPPP
dname  with sandwich()	SKTPOPPP
dname  with sauce()	NWKOSOOP
dname  with sauce(-	OWMOROOO
dname  with shake()	PLVPPPPP
dname  with snack()	PUMPOPPP
dname  with soup(-	PYHPOPPP
dname  with sugar()	MXMPOPPP
dname  with sweet--	OYOPJPPP
dname  with unknown2	PLWPNPPP
dname  with unknown3	IYSONOOO
dname  with yogurt()	PTLPQPPP
dname and  #02	UPPPPMOP
dname and  #exact	PPPPOOMV
dname and  #unit	NPPPPNMW
dname and  #w0	MPOPROIZ
dname and  cafe()	RLOPSPPP
dname and  cafe(-	PMOPTPPP
dname and  chatter	YNNOMOOO
dname and  detail	ROIOXPPP
dname and  dish()	VIOPSPPP
dname and  energy	PPPPPPGZ
dname and  food1	ROPPPPPP
dname and  grain()	UMPPPOPO
dname and  measure	UPSPPOGT
dname and  potato()	UNONPPPP
dname and  soup(-	PKPPUPPP
dname and  sweet()	XMNONPPP
dname and  sweet(-	VNMPOPPP
dname and  unknown2	VOOPMPPP
dname and  unknown3	ZJMQOPOO
dname and  vegetable()	RKOPTPPP
dname and and sauce(-	PSNPOPPP
dname and and sweet(-	PUMPOPPP
dname and and vegetable()	PVPPKPPP
dname and colon #exact	PPPPPPKV
dname and comma chatter	XOMPMPPP
dname and comma detail	WPLPMPPP
dname and comma measure	QOOPOSLS
dname and comma unknown1	UPPPLPPP
dname and comma unknown2	YOJPOPPP
dname and in unknown3	XLNPOPPP
dname and with milk()	OSOPPPPP
dname and with sauce()	OWKPOPPP
dname colon comma fruit()	PSNPPPPP
dname comma  #01	QPPPPMSP
dname comma  #02	OPPPOMUP
dname comma  #exact	OPPPOKYO
dname comma  #unit	SPPPPMTN
dname comma  #w0	OPOPOOWM
dname comma  #w1	VPPPPOLP
dname comma  alcohol()	ONPPSPPP
dname comma  aunit	PPPPPMUO
dname comma  chatter	WOOPLPOP
dname comma  cheese()	PLPPTPPP
dname comma  dish-)	QNKPWPPP
dname comma  dish--	POOPTPOP
dname comma  energy	PPPPOPZH
dname comma  grain()	WMNMQPPP
dname comma  sweet()	LNPPVPPP
dname comma  vegetable()	PONPSPPP
dname comma and bread()	OVMPNPPP
dname comma and dish-)	PIPPXPPP
dname comma and energy	PPPPPVMO
dname comma and food1	ULPPPPPP
dname comma and fruit()	OXLPMPPP
dname comma and potato()	NUMPOPPP
dname comma and sauce()	OXOPKPPP
dname comma and sauce(-	PVNPMPPP
dname comma and sweet-)	PJOPXPPP
dname comma and unknown2	UNOPOPPP
dname comma and unknown3	MTOPPPPP
dname comma and vegetable()	P[MPIPPP
dname comma and vegetable(-	PROPOPPP
dname comma colon #exact	PPPPPLUP
dname comma colon aunit	PPPPPKUP
dname comma comma #02	NNPPPWNP
dname comma comma #exact	OOPPPUNO
dname comma comma #unit	OMPPPTSO
dname comma comma a	LOPPPRTP
dname comma comma alcohol(-	PUOPOPPP
dname comma comma aunit	ONPPPUOP
dname comma comma bread()	PULPOPPP
dname comma comma cafe()	OUMPOPPP
dname comma comma cafe(-	PSOPOPPP
dname comma comma chatter	WLOPOPPP
dname comma comma cheese()	PYKPMPPP
dname comma comma cured()	RQNPPPPP
dname comma comma detail	NUPPNPPP
dname comma comma dish(-	OYLONOOO
dname comma comma drink(-	OWMPOPPP
dname comma comma egg()	PSMPPPPP
dname comma comma energy	POPPPXKO
dname comma comma fat()	PROPPPPP
dname comma comma fish()	PSMPPPPP
dname comma comma food2	NWMPOPPP
dname comma comma food3	PWMPMPPP
dname comma comma fruit()	O[IPOPPP
dname comma comma measure	MKPPP[OO
dname comma comma meat()	PVKPPPPP
dname comma comma meat(-	PWKPOOPP
dname comma comma milk(-	PSMPPPPP
dname comma comma nut()	PVLPOPPP
dname comma comma sauce()	OYKPNPPP
dname comma comma sauce(-	PWMOOPPP
dname comma comma snack()	OQQPOPPP
dname comma comma spice()	PTMPPPPP
dname comma comma sweet()	NXMPNPOP
dname comma comma sweet(-	PWMPNPPP
dname comma comma unknown1	UNPPNPPP
dname comma comma unknown3	I\\OOOOOO
dname comma comma vegetable()	O\\JPMPPP
dname comma comma vegetable(-	PSNPPPPP
dname comma on sandwich-)	PPLPTPPP
dname comma with dish-)	PLLPYPPP
dname comma with dish--	PJOPYPPP
dname comma with milk()	OVOPLPPP
dname comma with sauce()	OXMPMPPP
dname comma with sugar()	NTNPOPPP
dname comma with sweet--	PLPPUPPP
dname in  chatter	JPQPUPPP
dname in  sauce()	PKPPVPPP
dname line  #exact	OPPPPNTP
dname line  chatter	VPPPLPPP
dname line  dish-)	PNLPWPPP
dname line  vegetable()	PLOPTPPP
dname line and dish-)	PLPPTPPP
dname line colon #unit	PPPPPLUP
dname line line #02	MOPPPUOP
dname line line dish(-	PUNPOPPP
dname line line meat()	PTLPPPPP
dname line line milk(-	PTLPPPPP
dname line line sauce(-	PTNPOPPP
dname line line sweet()	OTOPOPPP
dname line line sweet(-	PVNPOPPP
dname line line unknown3	MXOOOOOO
dname line line vegetable()	PTMPPPPP
dname line madewith cereal-)	POLPVPPP
dname on  detail	MONPWPPP
dname on comma chatter	OPVPLPPP
dname on with detail	LVNPPPPP
dname on with unknown3	KVPPPPPP
dname stop  #02	VPPPOMOP
dname stop  #exact	OPPPOQTM
dname stop  cafe()	ONPPTPPP
dname stop  chatter	WOOPKPPP
dname stop  dish-)	POKPWPPP
dname stop  drink()	PMPPTPPP
dname stop  energy	PPPPPPRN
dname stop  fruit()	POMPTPPP
dname stop  measure	MPQPROSO
dname stop  snack()	NMOPVPPP
dname stop  spice()	ONOPUPPP
dname stop comma energy	PPPPPSNO
dname stop comma vegetable()	PUMPOPPP
dname stop line #02	WPPPPKOP
dname stop line food3	VMOPOPPP
dname stop stop dish(-	PWLPNPPP
dname stop stop sweet(-	PWMONPOP
dname stop stop unknown3	JZOOOPPP
dname stop with dish-)	PLOPWPPP
dname stop with sauce()	PQPPPPPP
dname stop with sauce(-	OUMPOPPP
dname with  #0/00	PPPPPPFZ
dname with  #02	QPPPPPKT
dname with  #exact	PPPPPPE\\
dname with  #unit	QPPPPPKU
dname with  #w0	MORPPQMU
dname with  a	UOPPNLSP
dname with  aunit	NPPPPPMV
dname with  bean(-	PVPPKPPP
dname with  bread()	RPLQRPPP
dname with  cafe()	RLPPSPPP
dname with  cheese()	KPMTTPPP
dname with  detail	YNJOQPPP
dname with  energy	PPPPPPHX
dname with  food1	SOOPQPPO
dname with  food2	UNNPOPPP
dname with  food3	VONPOPPP
dname with  grain()	ULNMTPNQ
dname with  measure	RPOPYLIQ
dname with  nut(-	PKOPVPPP
dname with  sauce()	NHNUWPPP
dname with  sauce(-	PLNPWPPP
dname with  sugar()	LKOTVPPP
dname with  unknown1	VOPPMPPP
dname with  unknown2	WPOPKPPP
dname with  unknown3	WKNORPPO
dname with  vegetable()	OONPUPPP
dname with and a	KOPPPTRP
dname with and bread()	PVMPNPPP
dname with and cheese()	PVKPOPPP
dname with and detail	WRJPNPPP
dname with and dish-)	PMPPTPPP
dname with and food2	QUNPMPPP
dname with and food3	OUNPOPPP
dname with and fruit()	PXNPKPPP
dname with and grain-)	PWPPIPPP
dname with and nut()	PTMPOPPP
dname with and nut(-	PROPOPPP
dname with and sauce(-	PXLONPPP
dname with and sugar()	OYMPLPPP
dname with and sugar(-	PSNPOPPP
dname with and sweet()	NWNPOPOP
dname with and sweet-)	PUPPKPPP
dname with and unknown3	JZMPOPPP
dname with and vegetable()	OYLPMPPP
dname with and vegetable(-	PSNPPPPP
dname with comma #unit	SPPPPPJT
dname with comma #w0	LPPPPOMX
dname with comma chatter	YOMPMPPP
dname with comma detail	QPTPLPPP
dname with comma unknown1	RPSPLPPP
dname with comma unknown3	VKPPOPPP
dname with comma vegetable()	PTMPOPPP
dname with in unknown3	UMNPPPPP
dpart   #02	OPOPVPJR
dpart   #exact	UPOPONQO
dpart   #unit	OPQPONUN
dpart   #w0	UPPPPJTN
dpart   #w1	YPOPOKOP
dpart   alcohol()	SOLPRPPP
dpart   bean()	POXPJPPP
dpart   bean(-	PMTPPPPP
dpart   bean-)	PSJPTPPP
dpart   bread(-	POVPKPPP
dpart   cafe()	QOIPWPPP
dpart   cereal()	PRVPIPPP
dpart   chatter	MOMTSPPP
dpart   cheese()	PRUPJPPP
dpart   cheese(-	PNUPNPPP
dpart   cured()	NOTQNPPP
dpart   cured-)	POMPTPPP
dpart   detail	QKVSMPOP
dpart   dish()	PPRPOPPP
dpart   dish(-	NKZPMPPP
dpart   dish-)	ONYPKPPP
dpart   drink()	SMJOVPPP
dpart   drink(-	PNTPOPPP
dpart   egg()	OOWPLPPP
dpart   energy	PPPPPPMS
dpart   fat()	PRUOIPPP
dpart   food1	LOQPVPPP
dpart   fruit()	PKOPWPPP
dpart   grain()	PLSQOPOQ
dpart   measure	NOROPLTS
dpart   milk(-	PLYPLPPP
dpart   nut()	OLVPOPPP
dpart   other()	OL[OJPPP
dpart   sauce(-	PKPQUPPP
dpart   snack()	PMXPKPPP
dpart   snack-)	POLPUPPP
dpart   soup()	QNMOUPPP
dpart   soup(-	PMMPVPPP
dpart   soup-)	PPVPKPPP
dpart   spice()	NQZOIPPP
dpart   sweet()	OPEO]PPP
dpart   sweet-)	OOIPZPPP
dpart   unknown1	\\OMOJPOO
dpart   unknown2	KOOQVPPP
dpart   unknown3	OMTNSPOP
dpart   vegetable()	NOXPKPPP
dpart   vegetable(-	PKVPOPPP
dpart   vegetable-)	PRKPTPPP
dpart  and cafe()	OWKPOPPP
dpart  and detail	MKTPUPPP
dpart  and dish()	PLTPPPPP
dpart  and egg()	PLTPPPPP
dpart  and fat()	PLUPNPPP
dpart  and food2	QMXPLPPP
dpart  and snack-)	POKPWPPP
dpart  and spice()	PPHPYPPP
dpart  and sugar()	PLVPNPPP
dpart  and sweet-)	PPLPUPPP
dpart  and vegetable()	OLTPRPPP
dpart  comma #unit	PPPPPQLS
dpart  comma chatter	UPNPOPPP
dpart  comma detail	TQLRMPPP
dpart  comma drink()	PULPPPPP
dpart  comma potato()	PLUPPPPP
dpart  line detail	OULPOPPP
dpart  line fat()	PVLPNPPP
dpart  line sauce()	PVKPPPPP
dpart  on grain()	OMTPPPPP
dpart  stop detail	VOMPOPPP
dpart  with drink()	PKWPOPPP
dpart  with grain()	OWJPOPPP
dpart  with meat()	PLVPNPPP
dpart  with sauce()	PULPPPPP
dpart  with sauce(-	PVLPNPPP
dpart  with soup(-	PULPPPPP
dpart  with sugar()	PSOPOPPP
dpart  with sugar(-	PUKPPPPP
dpart  with vegetable()	PMTPPPPP
dpart colon  #exact	OPPPOOWM
dpart colon  #w0	PPPPPPGY
dpart colon  alcohol()	PPRPOPPP
dpart colon  cafe()	PMUPNPPP
dpart colon  chatter	NPMRTPPP
dpart colon  cheese()	PMXPKPPP
dpart colon  cured()	OMVQLPPP
dpart colon  detail	VPIPRPPP
dpart colon  dish-)	UPQPKPPP
dpart colon  egg()	RLQNSPPP
dpart colon  food2	ROOORPPP
dpart colon  fruit()	OLVPNPPP
dpart colon  grain()	OKOPWPOQ
dpart colon  measure	NPOOZNMN
dpart colon  meat()	RPKPTPPP
dpart colon  potato()	NLVSNPPP
dpart colon  soup()	PPIPWPPP
dpart colon  vegetable()	ONWPMPPP
dpart colon and detail	MOXPMPPP
dpart colon colon bread()	PTLPPPPP
dpart colon colon detail	MNVPOPPP
dpart colon comma bread()	PNRPPPPP
dpart colon comma cafe(-	PKUPPPPP
dpart colon comma cereal()	PMTPPPPP
dpart colon comma chatter	JPWPPPPP
dpart colon comma cheese()	PIXPPPPP
dpart colon comma dish(-	PJVPPPPP
dpart colon comma drink(-	PKUPPPPP
dpart colon comma egg()	PMTPPPPP
dpart colon comma fat()	PJVPPPPP
dpart colon comma fat(-	PKVPPPPP
dpart colon comma food2	OOUPMPPP
dpart colon comma food3	OOVPMPPP
dpart colon comma fruit()	PLUPOPPP
dpart colon comma grain()	PNSPPPPP
dpart colon comma meat()	PLUPOPPP
dpart colon comma milk()	PLTPPPPP
dpart colon comma milk(-	PJVPPPPP
dpart colon comma nut()	PIWPPPPP
dpart colon comma powder()	PNRPPPPP
dpart colon comma sauce()	OJXPOPPP
dpart colon comma sauce(-	PHXPPPPP
dpart colon comma spice()	PLUPPPPP
dpart colon comma sugar()	PKUPPPPP
dpart colon comma sweet()	PMTPOPPP
dpart colon comma unknown3	NMWPPPPP
dpart colon comma vegetable()	PF[POPPP
dpart colon comma vegetable(-	PJVPPPPP
dpart colon comma yogurt()	PLTPPPPP
dpart colon in unknown3	KPUPPPPP
dpart colon line bread(-	PJVPPPPP
dpart colon line fruit()	PMSPPPPP
dpart colon line grain()	PKVPPPPP
dpart colon line sauce()	PLTPPPPP
dpart colon line vegetable()	PLTPPPPP
dpart colon stop chatter	OOVPNPPP
dpart colon stop detail	LQURMPPP
dpart colon stop fruit()	PTLPPPPP
dpart colon stop measure	OPLPPORU
dpart colon stop unknown2	KOXPOPPP
dpart colon with sweet()	PIWPPPPP
dpart comma  #unit	OPPPPQVK
dpart comma  #w1	XPPPNNMP
dpart comma  bread(-	PNTPOPPP
dpart comma  cheese()	PKZPLPPP
dpart comma  cured()	OOJSVPPP
dpart comma  detail	NNNPWPPP
dpart comma  dish()	PRKPTPPP
dpart comma  drink()	XOKOOPPP
dpart comma  food3	LNTPRPPP
dpart comma  grain()	MJYOPPPR
dpart comma  grain(-	PLTPPPPP
dpart comma  measure	OOPPYNHR
dpart comma  potato()	MMROTPPP
dpart comma  sauce()	ONTQMPPP
dpart comma  sweet()	KMWORPPP
dpart comma  unknown1	MOOPUPPP
dpart comma  unknown2	JOQPVPPP
dpart comma  vegetable()	QMRRMPPP
dpart comma  vegetable(-	PJVPPPPP
dpart comma and chatter	LPVPOPPP
dpart comma and cheese()	POTPMPPP
dpart comma and sauce-)	PPVPKPPP
dpart comma and unknown3	MNVPOPPP
dpart comma comma #exact	PPPPPO\\F
dpart comma comma #unit	PPOPPQUM
dpart comma comma chatter	TOROMOOP
dpart comma comma detail	NO]QGPPP
dpart comma comma measure	NPQPNNNX
dpart comma comma unknown1	XOOPKPPP
dpart comma in bread()	OHZPOPPP
dpart comma in detail	ONUPOPPP
dpart comma in fat()	PSJPSPPP
dpart comma on a	VPPPPKPP
dpart comma on bread()	PMVPOPPP
dpart comma on sweet()	OLUPOPPP
dpart comma with alcohol()	NMUPPPPP
dpart comma with food3	LNXPNPPP
dpart comma with milk(-	PLUPOPPP
dpart comma with sauce(-	PKXPNPPP
dpart comma with unknown3	IOXPPPPP
dpart in  cereal()	PPMPSPPP
dpart in  food2	NOMPWPPP
dpart in  food3	OPOPSPPP
dpart in  meat()	PPJPVPPP
dpart in  sugar()	POLPUPPP
dpart in  vegetable()	PPVPKPPP
dpart in and food2	OOTPOPPP
dpart in and sauce(-	PKUPPPPP
dpart in comma #unit	PPPPPMNV
dpart in comma sauce()	OTMPPPPP
dpart line line vegetable()	PIXPPPPP
dpart madewith  alcohol()	PPNPRPPP
dpart madewith  bread()	PPKPVPPP
dpart madewith  chatter	NONPUPPP
dpart madewith  detail	SONPQPPP
dpart madewith  food2	QOJPWPPP
dpart madewith  grain(-	PUKPPPPP
dpart madewith  sweet-)	PPWPIPPP
dpart madewith  unknown3	MNOPVPPP
dpart madewith  vegetable()	PKXPNPPP
dpart madewith  yogurt()	PPLPTPPP
dpart madewith and a	UPPPPKPP
dpart madewith and cheese()	PNTPOPPP
dpart madewith and detail	SJTPNPPP
dpart madewith and drink()	PMTPOPPP
dpart madewith and egg()	PJVPPPPP
dpart madewith and fat()	PF[PPPPP
dpart madewith and food2	NPVPMPPP
dpart madewith and fruit()	PKVPOPPP
dpart madewith and grain()	PNRPPPPP
dpart madewith and grain(-	PJVPPPPP
dpart madewith and milk()	PJWPPPPP
dpart madewith and milk(-	PLUPPPPP
dpart madewith and sauce()	PKVPOPPP
dpart madewith and sauce(-	PLUPPPPP
dpart madewith and sugar(-	PLVPPPPP
dpart madewith and vegetable()	PHYPPPPP
dpart madewith and vegetable(-	PLTPPPPP
dpart madewith and yogurt()	PLTPPPPP
dpart madewith comma #exact	PPPPPPJV
dpart madewith comma #unit	PPPPPPVK
dpart madewith comma bread()	PTLPPPPP
dpart madewith comma egg()	PLUPPPPP
dpart madewith comma fat()	PLTPOPPP
dpart madewith comma grain()	PLVPNPPP
dpart madewith comma vegetable()	PLUPPPPP
dpart madewith comma vegetable(-	PLTPPPPP
dpart madewith in bread(-	POQPPPPP
dpart madewith in egg()	PLTPPPPP
dpart madewith on bread()	PKVPOPPP
dpart madewith on detail	PKWPOPPP
dpart madewith on food2	OPVPLPPP
dpart madewith with fruit()	OULPPPPP
dpart on  cheese()	OMOUPPPP
dpart on  detail	OPMPTPPP
dpart on  sauce()	PPKPUPPP
dpart stop  sauce()	PPKPUPPP
dpart undefined and vegetable()	PLTPPPPP
dpart with  #01	UPPPPPLP
dpart with  #05	VOOOOPOO
dpart with  #unit	OPOPPRKU
dpart with  #w0	PPOPPQJV
dpart with  aunit	RPPPPQKT
dpart with  bread()	LPMTTPPP
dpart with  chatter	YOQMKPPP
dpart with  cheese-)	PPMPTPPP
dpart with  cured()	PPWPIPPP
dpart with  detail	WKOOOPPP
dpart with  dish()	STHPRPPP
dpart with  dish-)	OOVPLPPP
dpart with  egg()	OMTRNPPP
dpart with  food1	XONPMPPP
dpart with  fruit()	ONWPNPPP
dpart with  meat()	QOLPTPPP
dpart with  nut(-	PKVPPPPP
dpart with  potato()	NMTQPPPP
dpart with  sauce()	OLNPXPPP
dpart with  sauce(-	OKUQQPPP
dpart with  sauce-)	OPKPVPPP
dpart with  soup()	SOKOTPPP
dpart with  sugar()	OLRPSPPP
dpart with  sweet()	MQNPTPPP
dpart with  unknown1	YPOPJPPP
dpart with  unknown2	ZPNPIPPP
dpart with  unknown3	MNSOSPPP
dpart with  vegetable()	OL[OKPPP
dpart with  vegetable-)	OPGPZPPP
dpart with  yogurt()	PPVPKPPP
dpart with and bread(-	PWJPPPPP
dpart with and chatter	WOMPNPPP
dpart with and cheese()	PHZPOPPP
dpart with and cured()	MLWPPPPP
dpart with and detail	QMVOMPPP
dpart with and dish-)	PPUPKPPP
dpart with and drink()	RWHPOPPP
dpart with and drink(-	PORPPPPP
dpart with and egg()	PKUPPPPP
dpart with and food2	OQVPKPPP
dpart with and food3	MOWPNPPP
dpart with and grain()	OTOPOPPP
dpart with and milk(-	PLUPPPPP
dpart with and nut()	NMWPOPPP
dpart with and sauce()	OMWPMPPP
dpart with and sauce(-	PJXPOPPP
dpart with and soup()	OOVPMPPP
dpart with and sweet()	NPUPOPOP
dpart with and unknown3	KPWPOPPP
dpart with and vegetable()	NPTQNPPP
dpart with and yogurt()	PUKPPPPP
dpart with and yogurt(-	PMUPPPPP
dpart with comma #exact	OPPPPRJV
dpart with comma bread()	PUKPPPPP
dpart with comma chatter	VOOPNPPP
dpart with comma detail	KMYPOPPP
dpart with comma egg(-	PJWPPPPP
dpart with comma grain()	OQOPORPP
dpart with comma grain(-	PNSPPPPP
dpart with comma measure	ROPPMPVK
dpart with comma nut(-	PJVPPPPP
dpart with comma sauce()	PTMPPPPP
dpart with comma unknown1	SPOPOPPP
dpart with comma unknown2	UPMPPPPP
dpart with in a	NPPPPSPP
dpart with in and sauce()	OVKPPPPP
dpart with in bread()	RMSPNPPP
dpart with in bread(-	PLUPPPPP
dpart with in chatter	UPMPOPPP
dpart with in detail	LPVPOPPP
dpart with in food2	OPOPSPPP
dpart with in food3	WOKPPPPP
dpart with in sauce()	TOPPMPPP
dpart with in sauce(-	PLUPOPPP
dpart with in soup()	WNMPNPPP
dpart with line dish()	PTLPPPPP
dpart with line grain()	PUKPPPPP
dpart with line sauce()	PJVPPPPP
dpart with line sauce(-	PLUPOPPP
dpart with on bread()	PLUPPPPP
dundefined undefined  #01size	NMPPPVOP
dundefined undefined  #02size	ONPPPVNP
dundefined undefined  #exact	SMPPPVMO
dundefined undefined  #unit	QQOOOTMO
dundefined undefined  #w0	QQPPPTNM
dundefined undefined  #w0size	NMPPPWPP
dundefined undefined  #w1size	NOPPPTPP
dundefined undefined  #w2size	NOPPPUOP
dundefined undefined  aunit	PNOOOVNO
dundefined undefined  bean(-	NXLPPOPP
dundefined undefined  bread()	QSOOOOPP
dundefined undefined  cereal(-	OSPPPOPP
dundefined undefined  chatter	VTOONMOO
dundefined undefined  cured(-	MWNPPOPP
dundefined undefined  detail	UXLOMLOO
dundefined undefined  dish()	NVOPOOPP
dundefined undefined  dish(-	QUOOONOO
dundefined undefined  dish-)	UMPPOPPP
dundefined undefined  dish--	WLPPMPPP
dundefined undefined  egg()	MWMPPPPP
dundefined undefined  energy	OLPPOOJ]
dundefined undefined  fat()	WJPPPPPP
dundefined undefined  fat(-	LVPPOPPP
dundefined undefined  food1	VQOOOMOO
dundefined undefined  food2	TVNOMMOO
dundefined undefined  food3	TUNONMOO
dundefined undefined  grain()	OSOOOROO
dundefined undefined  measure	PNOONYNO
dundefined undefined  meat(-	QVMPONPP
dundefined undefined  milk(-	QULPOOPP
dundefined undefined  potato(-	UMPPPOPP
dundefined undefined  sandwich()	LWOOOOPP
dundefined undefined  sandwich(-	RROPONPP
dundefined undefined  sandwich-)	TMPPPPPP
dundefined undefined  seller	PWOOOMOO
dundefined undefined  shake()	MUPOPPPP
dundefined undefined  soup()	JWPPPPPP
dundefined undefined  spice()	VKPPPPPP
dundefined undefined  sugar()	WJPPPPPP
dundefined undefined  sweet()	PSOOOOPP
dundefined undefined  unknown1	UQPPOMPO
dundefined undefined  unknown2	YPOOOLOO
dundefined undefined  unknown3	USOOOLOO
dundefined undefined  vegetable(-	JZOPOOPP
dundefined undefined  yogurt(-	NUOPPOPP
dundefined undefined colon #03	XOPPPKOP
dundefined undefined colon #05	VNPOOOPO
dundefined undefined colon cereal()	OSOPPPPP
dundefined undefined colon chatter	SNPPOPPP
dundefined undefined colon detail	KXNPPPPP
dundefined undefined colon energy	UOPPONLT
dundefined undefined colon meat(-	PTMPPPPP
dundefined undefined colon unknown3	TMOPPPPP
dundefined undefined comma #exact	XPPPPIPP
dundefined undefined comma #w0	NOPPPWPM
dundefined undefined comma a	LPPPPVPP
dundefined undefined comma aunit	NOPPPUOP
dundefined undefined comma cereal()	MVNPPPPP
dundefined undefined comma detail	NUNPPPPP
dundefined undefined comma dish()	JXOPPPPP
dundefined undefined comma energy	TOPPPNLT
dundefined undefined comma fish()	NTOPPPPP
dundefined undefined comma meat()	OROPPPPP
dundefined undefined comma sandwich(-	OVOPNPPP
dundefined undefined comma soup(-	OTNPPOPP
dundefined undefined comma unknown2	YKOOOOOO
dundefined undefined in aunit	UPPPPLPP
dundefined undefined in dish(-	NUOPOPPP
dundefined undefined in unknown2	SPOPOPPP
dundefined undefined on bread()	LUPPPPPP
dundefined undefined on detail	RTMPNPPP
dundefined undefined on food2	XMNPNPPP
dundefined undefined on sweet()	VNNPPPPP
dundefined undefined on unknown1	VOOOOOOO
dundefined undefined on unknown3	TOOPOPPP
dundefined undefined stop #01	LPPPPWOO
dundefined undefined stop #w2	NOPPOVOP
dundefined undefined stop a	NPPPPTPP
dundefined undefined stop aunit	MOPPPUOP
dundefined undefined stop chatter	]IOOOOOO
dundefined undefined stop detail	PUNPNOPP
dundefined undefined stop dish(-	OTOPOOPP
dundefined undefined stop food1	MUOPOOPP
dundefined undefined stop measure	PWPPPJPP
dundefined undefined stop sandwich(-	NUOPOOPP
dundefined undefined with a	LPPPPUPP
dundefined undefined with bread(-	OTNPOPPP
dundefined undefined with chatter	WLPPOOPP
dundefined undefined with detail	VQMPNOPP
dundefined undefined with food2	YJOPOOPP
dundefined undefined with sandwich()	UMOPPPPP
dundefined undefined with spice()	VKOPPPPP
eabsent  true before chatter	UPPPKPPP
eabsent  true undefined chatter	UONPNPPP
eabsent  true undefined detail	TQJTNPPP
eabsent  true undefined food()	NHRWQPPP
eabsent  true undefined food(-	PNNUNPPP
eabsent  true undefined food-)	LNOOYPPP
eabsent  true undefined measure	NPOPOQWL
eafter #01 true after detail	SQLPPPPP
eafter #01 true after food()	XSHPMPPP
eafter #01 true after food1	WOOPLPPP
eafter #02 true after food()	YPLOLPPP
eafter #02 true after food(-	OWKPOPPP
eafter #02 true after unknown3	H[NPPPPP
eafter #03 true after unknown3	WNNOOPPP
eafter #exact true after #0/00	POPPPTNP
eafter #exact true after #02	TOOPPQMP
eafter #exact true after #exact	SOPPPWIO
eafter #exact true after #unit	POPPPZIO
eafter #exact true after chatter	PLXONPPP
eafter #exact true after chatter(-	O[NONOOO
eafter #exact true after detail	KK]QMPOO
eafter #exact true after detail(-	O[MOMOOO
eafter #exact true after food()	L[OOMOOO
eafter #exact true after food(-	OaJOLOOO
eafter #exact true after food1	NLWPOPPP
eafter #exact true after food2	NOWPMPPP
eafter #exact true after measure(-	OWLPOPOP
eafter #exact true after unknown1	WNOPNPPP
eafter #exact true after unknown3	LYPOOOOO
eafter #unit true after #03	QPPPPRNP
eafter #unit true after detail	RTLPOPPP
eafter #unit true after energy	OPPPPUNN
eafter #unit true after food()	OZLOLPOP
eafter #unit true after food3	UQKPOPPP
eafter #w0 true after detail	WNLPPPPP
eafter #w0 true after food()	QROPNPPP
eafter #w0 true after food(-	OUNPOPPP
eafter #w0 true after food3	MVMPPPPP
eafter #w0 true after unknown3	YKMOOPPP
eafter #w2 true after food()	SJRPPPPP
eafter #w3 true after unknown3	XKOPOPPP
eafter #x2 true after #exact	OPPPPMTP
eafter #x2 true after detail	ONUPOPPP
eafter a true after food()	PSMPOPPP
eafter asize true after #w1	KPPPPPVP
eafter energy true after aunit	TPPPPPMP
eafter energy true after food()	J]KPOPPP
eafter energy true after food3	TONPOPPP
eafter measure true after chatter	WONONPOP
eafter measure true after detail	LMUSOPPP
eafter measure true after detail()	ONVPMPPP
eafter measure true after detail(-	PVKPPPPP
eafter measure true after food()	OJZPNPPP
eafter measure true after food(-	PVLPOPPP
eafter measure true after food3	QUKPOPPP
eafter measure true after measure	KOOOMLdL
eafter measure true after measure()	OOOONM]L
eafter measure true after unknown3	UMOPPPPP
eafter measure() true after detail	OVKPPPPP
ebefore  false before #03	IWPPPQPP
ebefore  false before #04	IZPPPOPP
ebefore  false before #05	IWOPORPP
ebefore  false before #w0	NMPPPUPP
ebefore  false before #w3	OUPPPLPP
ebefore  false before a	VPPPPKPP
ebefore  false before chatter	NUPPOOPP
ebefore  false before chatter()	LTTONOOO
ebefore  false before chatter(-	PSSONOOO
ebefore  false before detail	SRROMNOO
ebefore  false before detail(-	NRXOMNOO
ebefore  false before energy	NMPPOVSM
ebefore  false before food()	NT[NJNNN
ebefore  false before food(-	MSYOMNOO
ebefore  false before food1	OSRONOOO
ebefore  false before food2	OWPOMOOO
ebefore  false before food3	NTTOMOOO
ebefore  false before measure	NNQOOXMO
ebefore  false before measure()	OMPPOXNO
ebefore  false before measure(-	MQTPOPPP
ebefore  false before milk()	MYOPNOOO
ebefore  false before seller	GZRPOOPO
ebefore #01 false before detail(-	PSNPPPPP
ebefore #01 false before food()	NMXPNPPP
ebefore #02 false before chatter(-	NUOPOPPP
ebefore #02 false before detail	OSOPPPPP
ebefore #02 false before detail(-	PVMPOPPP
ebefore #02 false before food(-	OXLPNPPP
ebefore #02 false before measure	PMPPPTPP
ebefore #02 false before measure(-	PRNPPPPP
ebefore #02 false before unknown3	KYNOOPOO
ebefore #03 false before detail	PULPPPPP
ebefore #05 false before unknown3	MTPPOPPP
ebefore #exact false before chatter(-	OXOONOOO
ebefore #exact false before detail	QWJPOPPP
ebefore #exact false before detail(-	QVMONPOO
ebefore #exact false before food()	OVQOMOOO
ebefore #exact false before food(-	OYLONPPP
ebefore #exact false before food2	URKPOPPP
ebefore #exact false before food3	QTNPOPPP
ebefore #exact false before measure	OVPPOLPP
ebefore #exact false before measure(-	PVMPOPPP
ebefore #exact false before unknown3	KZNOOOOO
ebefore #unit false before chatter	XMNPNPPP
ebefore #unit false before detail	NUOPOPPP
ebefore #unit false before detail(-	O]HONOOO
ebefore #unit false before food()	NURONOOO
ebefore #unit false before food(-	PZMOMOOO
ebefore #unit false before food2	QTNPNPPP
ebefore #unit false before measure(-	OLWPOPPP
ebefore #unit false before unknown2	VLOPPPPP
ebefore #unit false before unknown3	NTOPOPPP
ebefore #w1 false before food2	UNOPOPPP
ebefore #w2 false before chatter	UMOPPPPP
ebefore #w2 false before detail	WKOPOPPP
ebefore #w2 false before food()	STMONOOO
ebefore #w2 false before food(-	OZJOOPPP
ebefore #w3 false before food()	MUOPPPPP
ebefore #x2 false before food()	PRNPPPPP
ebefore a false before chatter	ULPPPPPP
ebefore a false before chatter(-	OTNPOPPP
ebefore a false before food()	OTSOMOOO
ebefore a false before measure(-	OWLPOPPP
ebefore aunit false before chatter	XLOPOPPP
ebefore aunit false before detail	WNMPOPPP
ebefore aunit false before detail()	SSNONOPO
ebefore aunit false before food()	O[LOMOOO
ebefore aunit false before food(-	OUOOOPPP
ebefore aunit false before unknown2	\\INPOPPP
ebefore aunit false before unknown3	WKOPPPPP
ebefore energy false before food()	N[HPOPPP
ebefore measure false before food2	LVPPOPPP
ename  true after #01	MPPPNMYP
ename  true after #02	MPPPNJ\\P
ename  true after #05	KOPPLP[P
ename  true after #exact	NOPPNCkI
ename  true after #unit	OOOPOI]N
ename  true after #w0	ORNPOMWN
ename  true after detail	LWNPPPPP
ename  true after detail(-	P^KPIPPP
ename  true after detail--	PNNPVPOP
ename  true after energy	PPPPOQ[F
ename  true after food()	O\\IPMPPP
ename  true after food(-	P]MPFPPP
ename  true after food-)	OKKO^OOO
ename  true after food--	OMOOWPOP
ename  true after food3	OLOPVPPP
ename  true after unknown3	MVNPQPPP
ename  true before #exact	OPPPOJ[N
ename  true before #unit	OOOPOMXN
ename  true before #w2	ONPPPOUP
ename  true before aunit	QNPOOOTO
ename  true before detail	NWIPSPPP
ename  true before detail()	PUPPLPPP
ename  true before detail(-	P\\MPHPPP
ename  true before energy	POPPNSXI
ename  true before food()	P\`GOKPOO
ename  true before food(-	PaJPFPPP
ename  true before food-)	NLMO[OOO
ename  true before food1	LSOPSPPP
ename  true before food2	QVMPNPPP
ename  true before food3	OWOPLPPP
ename  true before measure	NOOPKZPO
ename  true before unknown1	TPPPMPPP
ename  true before unknown3	N\\MPKPPP
ename  true undefined #0.002	UOOPNPOP
ename  true undefined #0.003	UOPPNPOP
ename  true undefined #0/00	QOOPOJXO
ename  true undefined #0/000	VPOPNPOP
ename  true undefined #0/001	UOPPMPOP
ename  true undefined #01	NOPOQJYO
ename  true undefined #01size	OPPPNKXP
ename  true undefined #02	POOOOMVP
ename  true undefined #02size	OOOPNLXP
ename  true undefined #03	POOONMYO
ename  true undefined #05	XONOPONO
ename  true undefined #exact	POOOPDXV
ename  true undefined #unit	QNPOMKZO
ename  true undefined #w0	ONQOKOST
ename  true undefined #w1	LPOPNPWQ
ename  true undefined #x2	OOOOMOWO
ename  true undefined #x3	OOOPNPVP
ename  true undefined a	NOOOUQPO
ename  true undefined asize	OOOOMPVO
ename  true undefined aunit	OOOONPUP
ename  true undefined chatter	PPPNVNNN
ename  true undefined chatter()	SRTOJOOO
ename  true undefined chatter(-	PWONPONO
ename  true undefined chatter--	OOMOZOOO
ename  true undefined detail	MRNOYONO
ename  true undefined detail()	LSQOSOOO
ename  true undefined detail(-	NUNNUNNN
ename  true undefined detail--	OPUORNOO
ename  true undefined energy	OOPPPMJ[
ename  true undefined food()	OVOMUNNN
ename  true undefined food(-	OTONVNNN
ename  true undefined food-)	MXQNRNNN
ename  true undefined food--	NVSNQNNN
ename  true undefined food1	OOQOVONO
ename  true undefined food2	OQQNVONO
ename  true undefined food3	SQPORONO
ename  true undefined measure	QOONOPUO
ename  true undefined measure()	SRNOUMMO
ename  true undefined measure(-	NTPOROOO
ename  true undefined measure--	NOOOWOOO
ename  true undefined seller	TKQOSPOP
ename  true undefined seller(-	OYMOOOOO
ename  true undefined unknown--	UONPPPOP
ename  true undefined unknown2	NQPOTOOO
ename  true undefined unknown3	PSPPRONO
ename #01 true before #01	PPPPOWJP
ename #01 true before #02	VPPPOPLP
ename #01 true before #02size	PPPPPTLP
ename #01 true before #w0	OPPPPUMP
ename #01 true before a	KPPPPVOP
ename #01 true before detail	QQTPKPPP
ename #01 true before detail(-	PRQPMPPP
ename #01 true before energy	PPPPOTSJ
ename #01 true before food()	OZOPJPPP
ename #01 true before food(-	P_JPHPPP
ename #01 true before measure	QOQPVNJO
ename #01 true before unknown2	MOOPTPPP
ename #01 true before unknown3	TKQPRPPP
ename #01size true before detail	OPVPKPPP
ename #02 true before #01	PPPPOYIP
ename #02 true before #02	TOPPMYHP
ename #02 true before #03	UPPPPPLP
ename #02 true before #exact	OPPPO\\GO
ename #02 true before #unit	POPPP[GP
ename #02 true before #w0	OPRPTQLN
ename #02 true before #w1	VPPPOLPP
ename #02 true before a	NPPPMWOP
ename #02 true before chatter	UQPPLPOP
ename #02 true before chatter(-	PSOPPPPP
ename #02 true before detail	VPTPHPPP
ename #02 true before detail(-	STPPKPPP
ename #02 true before energy	PPOPNM[L
ename #02 true before food()	PWMOOOOP
ename #02 true before food(-	OYNOLOOO
ename #02 true before food1	RTQPKPPP
ename #02 true before food3	MQPPTPPP
ename #02 true before measure	RNUOURFO
ename #02 true before seller	LSSPMPPP
ename #02size true before chatter	LPUPPPPP
ename #02size true before detail	OPUPLPPP
ename #03 true before #03	QPPPOTLP
ename #03 true before #w0	RPPPSQJP
ename #03 true before detail	OKZPLPPP
ename #03 true before detail(-	P\\KPJPPP
ename #03 true before food()	PWOPKPPP
ename #03 true before food(-	PTMPPPPP
ename #03 true before food2	NOWPMPPP
ename #05 true before #05	OPPPLWOP
ename #exact true before #01	OPPPOVMP
ename #exact true before #01size	PPPPPSMP
ename #exact true before #02	OOOON\\JO
ename #exact true before #03	OPPPVOMP
ename #exact true before #exact	NOOONl;O
ename #exact true before #unit	PPNPPZJP
ename #exact true before chatter	ILPO^OOO
ename #exact true before chatter(-	OKOOXPOP
ename #exact true before chatter--	OONOVOOP
ename #exact true before detail	OION_OOO
ename #exact true before detail()	NKLO^OOO
ename #exact true before detail(-	OHMO^OOO
ename #exact true before detail--	OMMO[OOO
ename #exact true before food()	LDKMlOOO
ename #exact true before food(-	OGIOdOOO
ename #exact true before food-)	NJNO\`OOO
ename #exact true before food--	NGLOdNOO
ename #exact true before food1	JNNO\\OOO
ename #exact true before food2	NKLO\`OOO
ename #exact true before food3	JMMOaOOO
ename #exact true before measure	NOOO\`MJO
ename #exact true before measure(-	PKNPYPPP
ename #exact true before seller	NONPVPOP
ename #exact true before unknown1	EOPP]POP
ename #exact true before unknown2	NNZPKPOP
ename #exact true before unknown3	ORQPOPPP
ename #unit true before #02	KOPPQ_GP
ename #unit true before #03	MPPPQTNP
ename #unit true before #05	MOPPVPNP
ename #unit true before #exact	OPPPSWIO
ename #unit true before #unit	OOOOO_FO
ename #unit true before #w1	PPPPOVLP
ename #unit true before aunit	NPPPOUOP
ename #unit true before chatter	ONVOPPOP
ename #unit true before chatter(-	PLSPSPPP
ename #unit true before detail	NNXONPOP
ename #unit true before energy	PPPPNMXM
ename #unit true before food()	QPMOSPOP
ename #unit true before food-)	MOTOTOOO
ename #unit true before food--	OMNOYOOP
ename #unit true before food1	VOOPLPPP
ename #unit true before food2	ONSPQPPP
ename #unit true before food3	NMRPTPPP
ename #unit true before measure	WPSPMPJP
ename #unit true before unknown3	TKRPPPPP
ename #w0 true before food(-	PTJPSPPP
ename #w0 true before measure	NOOPQVMP
ename #w0 true before unknown3	WKOPPPPP
ename #w1 true before #w1size	POPPOVMP
ename #w1 true before a	VPPPOKOP
ename #w1 true before detail(-	PMTPQPPP
ename #w1 true before food()	OJXPPPPP
ename #w1 true before food2	QRRPKPPP
ename #w1 true before unknown2	WPKPNPPP
ename #w1size true before detail	OPTPLPPP
ename #w2 true before chatter	XNQPKPPP
ename #w2 true before detail	SSQPJPPP
ename #w2 true before food(-	OPOPSPPP
ename #w2 true before unknown2	UPNPPPOP
ename #w3 true before chatter	RPSPLPPP
ename a true before #03	OPPPTPNP
ename a true before #exact	OPPPPKWO
ename a true before #w0	MPOPMVSN
ename a true before #w1	TPOPROMP
ename a true before #w2	MNOPOSUO
ename a true before chatter	ZNMOMOOO
ename a true before detail	VMKOTPPP
ename a true before detail()	OSSPMPPP
ename a true before detail(-	ONUPOOPP
ename a true before detail--	PSSPJPPP
ename a true before energy	PRPPQPTJ
ename a true before figure	SOPPOPPP
ename a true before food()	SMSOQOOO
ename a true before food-)	LTKOXOOO
ename a true before food2	XOJPQPPP
ename a true before food3	RNSPNPPP
ename a true before measure	QNOOTKUN
ename a true before unknown1	\\OQOFOOO
ename a true before unknown2	YOOOLOOO
ename asize true before chatter	UPOPMPPP
ename asize true before detail	XMOPLPPP
ename aunit true before #w3	OOPPOUOP
ename aunit true before aunit	NOPPPVOP
ename aunit true before chatter	ZNQOKOOO
ename aunit true before detail	WOPOKPPP
ename aunit true before food()	RIPOXOOO
ename aunit true before food(-	OOQOSPPP
ename aunit true before food-)	PNROSOOO
ename aunit true before food1	WOOPKPPP
ename aunit true before food2	RMLPVPOP
ename aunit true before measure	TPOPQONP
ename aunit true before unknown1	TOOPOPOP
ename aunit true before unknown2	XOKOPPOO
ename aunit true before unknown3	TMNPSPPP
ename energy true before energy	PPPPPVJP
ename measure true before chatter	JOOOYPPP
ename measure true before chatter(-	PKNPWPPP
ename measure true before detail	LLOO[OOO
ename measure true before detail(-	PGMP]PPP
ename measure true before food()	MCKNhOOO
ename measure true before food(-	PEPP\\PPP
ename measure true before food-)	MJMP^POP
ename measure true before food1	MOOPWPPP
ename measure true before food2	JNOO\\OOO
ename measure true before food3	MMKP\\POP
ename measure true before measure	LOOP[PMO
ename measure true before milk(-	PMOPWPOP
ename measure true before milk-)	PNPPUPOP
ename measure true before unknown1	KPOPWPPP
ename measure true before unknown3	VMRPLPPP
ename measure() true before food()	OVJPQPPP
epart  true after #exact	OPPPOIYQ
epart  true after food()	NYUOEPPP
epart  true after food(-	PUOPNPPP
epart  true after food-)	PXQPHPPP
epart  true after unknown3	OLVPOPPP
epart  true before #exact	NPOPPVLQ
epart  true before #unit	QOOOOXKO
epart  true before #w0	SPQPRLOP
epart  true before #w1	YPOPNNMP
epart  true before a	SPPPQMPP
epart  true before chatter	INRO[OOO
epart  true before detail	MKSPXOOO
epart  true before detail()	NNSPTPPP
epart  true before detail(-	OJTPTPPP
epart  true before food()	MCZNZOOO
epart  true before food(-	OGXOSPPP
epart  true before food-)	NLPOXOOO
epart  true before food2	LLPOZPOO
epart  true before food3	NLTPSPPP
epart  true before measure	MOVOWOJN
epart  true before unknown2	EOPP]PPP
epart  true before unknown3	LLTOVPPP
epart  true undefined #02	MPOPVMNS
epart  true undefined #exact	RPOPOEZR
epart  true undefined #unit	NOOOOJSX
epart  true undefined #w0	OOQPPPMT
epart  true undefined #w1	VPPPOONP
epart  true undefined asize	RPPPPLSP
epart  true undefined aunit	TPOPPKTO
epart  true undefined chatter	XNSOLOOO
epart  true undefined chatter(-	OH\\OPOOO
epart  true undefined detail	UJYPKOOO
epart  true undefined detail()	LM\\OOOOO
epart  true undefined detail(-	ODbONOOO
epart  true undefined detail--	POVPKPPP
epart  true undefined energy	PPPPPOJX
epart  true undefined figure	WNNOOPOO
epart  true undefined food()	NBbMVONN
epart  true undefined food(-	OBeOMOOO
epart  true undefined food-)	MLVOUOOO
epart  true undefined food--	OONOWOOO
epart  true undefined food1	NOSPSPOO
epart  true undefined food2	NLZNQOOO
epart  true undefined food3	LK^OQOOO
epart  true undefined measure	LOSORITU
epart  true undefined measure(-	OG\\POPPP
epart  true undefined seller	WNOONPOO
epart  true undefined seller(-	PMUPOPPP
epart  true undefined unknown1	^ONOHOOO
epart  true undefined unknown2	MONOXPOO
epart  true undefined unknown3	MHZOSOOO
epart #01 true before food()	PLVPNPPP
epart #02 true before detail	RLTPNPPP
epart #02 true before food()	OLXPNPPP
epart #02 true before food(-	PGZPOPPP
epart #03 true before food()	OJUPRPPP
epart #exact true before #exact	PPOPP]EO
epart #exact true before food()	OIPPXPPP
epart #exact true before food-)	ONLPWPPP
epart #unit true before #exact	PPPPPVLP
epart #unit true before detail(-	PRLPSPPP
epart #unit true before food()	OLUPQPPP
epart #unit true before food(-	PKUPPPPP
epart #w0 true before food(-	PKUPPPPP
epart aunit true before food()	QKQPSPPP
etalk  false before #exact	JPPPPWOP
etalk  false before #w2	OVPPPKPP
etalk  false before chatter	KVPPOPPP
etalk  false before chatter(-	IZPPMOPP
etalk  false before detail	KZOPNPPP
etalk  false before detail(-	J\\NPOOPP
etalk  false before food()	<jQOLOPP
etalk  false before food(-	DdNOMNPO
etalk  false before food2	MWOPOOPP
etalk  false before food3	ISUPOPPP
etalk  false before measure	FSPPO[OP
etalk  false before measure()	GQPPO[PP
etalk  false before measure(-	LWOPOPPP
etalk  false before unknown2	TNPPPOPP
etalk  false before unknown3	GZPPPPPP
etalk  true after food()	QTNNNPPP
etalk  true before #02	VPPPPPLP
etalk  true before #unit	OPPPPPVK
etalk  true before #w0	NPPPPONU
etalk  true before a	TOPPMNSP
etalk  true before aunit	RPPPPRMP
etalk  true before chatter	]OMSFPOO
etalk  true before detail	XNPRIPPP
etalk  true before food()	TIZRHPOO
etalk  true before food2	YNQMLPPP
etalk  true before measure	WPOPOMOO
etalk  true before unknown3	WNNOOPPP
etalk  true undefined #0/00	PNNOOOWO
etalk  true undefined #0/000	SNPPPPPP
etalk  true undefined #00	WNOOOOOO
etalk  true undefined #03	UNOOOMRP
etalk  true undefined #04	XMPONLSO
etalk  true undefined #05	WLPNNMOU
etalk  true undefined #exact	UOOOOTGS
etalk  true undefined #unit	ONNOOUSP
etalk  true undefined #w0	MNNOOQUS
etalk  true undefined #w1	KOOOOSVO
etalk  true undefined #w2	LLNOOVWO
etalk  true undefined #w2size	MOOOPSTP
etalk  true undefined #w3	ONOOOQUO
etalk  true undefined aunit	NNOOOQUQ
etalk  true undefined chatter	aNKTJMNN
etalk  true undefined chatter()	WKPPPOPP
etalk  true undefined chatter(-	UNQONOOO
etalk  true undefined detail	[LQPLNOO
etalk  true undefined detail()	VNOPOOPP
etalk  true undefined detail(-	QMWRMNOO
etalk  true undefined energy	QNOOOMNX
etalk  true undefined food()	XPUTFMNN
etalk  true undefined food(-	TOURKNOO
etalk  true undefined food-)	[MRRFOPO
etalk  true undefined food--	WNPPLPPP
etalk  true undefined food1	_KPNMNON
etalk  true undefined food2	]NQRIMNN
etalk  true undefined food3	[LQQKNOO
etalk  true undefined measure	ZPONLKSO
etalk  true undefined measure()	XNOONLQO
etalk  true undefined seller	VNOOOOOO
etalk  true undefined unknown1	^NNNMMNN
etalk  true undefined unknown2	\`LNPLMNN
etalk  true undefined unknown3	\`DTPMNNN
etalk #01 true after food()	MVKSOPPP
etalk #01 true after food(-	PVKPPPPP
etalk #01 true after measure	IPPPOPYP
etalk #01 true before #02	VPPPPJPP
etalk #01 true before chatter	UPOOMPPP
etalk #02 true after #02	VPPPPPJP
etalk #02 true after #exact	OPPPPLUP
etalk #02 true before #01	TPPOPQMP
etalk #02 true before a	VPPPPJPP
etalk #02 true before chatter	VOPNMPPP
etalk #02 true before detail	WNOONPOP
etalk #02 true before detail(-	PKVPPPPP
etalk #02 true before food()	VKWNLPOP
etalk #02 true before food(-	UNQNPPPP
etalk #02 true before food-)	VPOPLPPP
etalk #02 true before food2	ZLOPLPOP
etalk #02 true before measure	UPRPONLP
etalk #02 true before unknown3	YNLOOPOP
etalk #03 true before food()	YNNLOPPP
etalk #exact false before food()	OXNPLPPP
etalk #exact true after chatter	KOQVOPPP
etalk #exact true after food()	MPJ^LPPP
etalk #exact true after food1	KPRSPPPP
etalk #exact true after food2	LPOVOPPP
etalk #exact true before a	VPPPPLOP
etalk #exact true before aunit	YPPPPLLP
etalk #exact true before chatter	XONQLPOP
etalk #exact true before detail	LNYPNPPP
etalk #exact true before detail()	PNTPOPPP
etalk #exact true before detail(-	OHZPOPPP
etalk #exact true before food()	OF_RKPOP
etalk #exact true before food(-	PJXPNPPP
etalk #exact true before food1	RPSPLPPP
etalk #exact true before food2	TLVOLPPP
etalk #exact true before food3	LK[POPPP
etalk #exact true before measure	[POPNNJP
etalk #exact true before unknown2	KPVPOPPP
etalk #exact true before unknown3	KPVPPPPP
etalk #unit false before detail	XIPPOPPP
etalk #unit false before detail(-	PULPOPPP
etalk #unit false before food()	NXNOMPPP
etalk #unit false before food(-	OXLOOPPP
etalk #unit true after detail	VPKPPPPP
etalk #unit true after food()	RTNNNPPP
etalk #unit true after food(-	OSNPPPPP
etalk #unit true before #unit	WPPPPPIP
etalk #unit true before #w1	QPPPPSLP
etalk #unit true before aunit	LPPPPVKS
etalk #unit true before chatter	VOQNMPPP
etalk #unit true before food()	WNQOLPPP
etalk #unit true before food(-	TQJROPPP
etalk #unit true before food-)	UOPPLPPP
etalk #unit true before food2	SOMSOPPP
etalk #unit true before measure	XPOPOSHP
etalk #unit true before unknown2	VONPNPPP
etalk #w0 true after #w0	WPPPPPJO
etalk #w0 true before aunit	OPPPPLVP
etalk #w0 true before food()	KRQSPPPP
etalk #w1 false before food()	NUNPPPPP
etalk #w1 true after measure	MPPPONVP
etalk #w1 true before chatter	UNOPNPPP
etalk #w1 true before detail()	QNRPPPPP
etalk #w1 true before food()	RJWOOPPP
etalk #w1 true before measure	VPPPOPMO
etalk #w2 false before detail(-	OUNPOPPP
etalk #w2 false before food()	MZNOLPPP
etalk #w2 false before food(-	OUPPMPPP
etalk #w2 false before measure	MOOPNYOO
etalk #w2 true before #w2	WPPPPPJP
etalk #w2 true before chatter	VOOONPPP
etalk #w2 true before energy	PPPPPPTL
etalk #w2 true before food()	WQLNNPPP
etalk #w2 true before measure	XPOPOOLP
etalk #w3 true before #w3	UPPPPPMP
etalk a false before a	ZPPPPGOP
etalk a false before food()	H[OPOPPP
etalk a true after measure	GPPPPO[P
etalk a true before #exact	PPPPPLUP
etalk a true before #unit	UPPPPPMN
etalk a true before #w0	LOOOPTTO
etalk a true before #w2	WPPPPNKP
etalk a true before asize	LPPPPNVP
etalk a true before chatter	^OMMLOOO
etalk a true before detail	TNROMPPP
etalk a true before detail()	XLOPOPOP
etalk a true before detail(-	LOXPMPPP
etalk a true before food()	^IRMKPOO
etalk a true before food(-	QJXONPPP
etalk a true before food-)	WNPPLPPP
etalk a true before food1	XONONPOO
etalk a true before food2	]NLOLPOO
etalk a true before food3	XNNONPOO
etalk a true before measure	QPQPNNSO
etalk a true before unknown1	UPOOOPOP
etalk a true before unknown2	ZOMNNPOO
etalk a true before unknown3	\\KMOOPOO
etalk asize true before measure	XPPPPOKO
etalk aunit false before detail(-	OVLPOPPP
etalk aunit false before food()	I]NNOPPP
etalk aunit false before food(-	OUNPOPPP
etalk aunit false before measure	MOOPOXOP
etalk aunit true before #w1	WPPPPPIP
etalk aunit true before chatter	VORMMPPP
etalk aunit true before detail()	SNOPPPPP
etalk aunit true before energy	OPPPPPTN
etalk aunit true before food()	WKQONPPP
etalk aunit true before food-)	UNPPMPPP
etalk aunit true before food1	UOOPNPPP
etalk aunit true before food2	XLROKPPP
etalk aunit true before food3	UNOOOPPP
etalk aunit true before measure	^POONOGP
etalk aunit true before unknown2	YOLONPOO
etalk aunit true before unknown3	WMNOOPPP
etalk measure true after chatter	MPVONPPP
etalk measure true after food()	SRJSOPPP
etalk measure true before food()	NKXPOPPP
etalk measure true before food(-	QKUPOPPP
eundefined  true undefined #exact	QNPPPTNP
eundefined  true undefined chatter	XPOONMOO
eundefined  true undefined detail()	MVPPONPP
eundefined  true undefined detail(-	RSOPONPP
eundefined  true undefined food()	SVMOONOO
eundefined  true undefined food2	PSOPOOPP
eundefined  true undefined food3	OUOPONPP
eundefined  true undefined seller	QSPPONPP
ewhole  true undefined #02	SPPPPJSP
ewhole  true undefined #exact	WPPPPJPP
ewhole  true undefined #w0	MPPPPNWO
ewhole  true undefined chatter	\\MMOLPOO
ewhole  true undefined chatter(-	TLPPPPPP
ewhole  true undefined detail	YMKPOPPP
ewhole  true undefined energy	TPPPPPNO
ewhole  true undefined food()	SQMPOPPP
ewhole  true undefined food1	UOPPLPPP
ewhole  true undefined food2	XMOPNPPP
ewhole  true undefined food3	VNOPNPPP
ewhole  true undefined measure	QPOPNOH[
ewhole  true undefined measure()	OPPPOPJY
ewhole  true undefined unknown3	ZHOPPPPP
f  false #0.002	VOOONPOO
f  false #0.003	VOOPNPOP
f  false #0.004	TPPPMPPP
f  false #0/00	OOPOMNUS
f  false #0/000	UOOPNPOP
f  false #01	NPPONPUP
f  false #01size	NPPPNNWP
f  false #02	ROPOQNSP
f  false #03	OOOOQNUP
f  false #04	NNROQMUO
f  false #exact	QOOONKXQ
f  false #unit	ONPOMOXP
f  false #w0	PNOOOKVU
f  false #w0size	ROOOOMVO
f  false #w1	VOOOOIUP
f  false #w1size	PPPPNOUP
f  false #w2size	OPOOPLWP
f  false #w3	TOOOSKSO
f  false #w5	XOOOONNO
f  false #x1	OOOPMPWP
f  false #x2	MOOOMOVR
f  false #x3	OOOPMPVP
f  false a	TOOOSJSO
f  false aunit	QOOOMNVR
f  false chatter	YLOOUNMN
f  false chatter(-	QJQRVONO
f  false chatter--	NNQOYONO
f  false detail	UHTQTOMN
f  false detail()	PLSOVONO
f  false detail(-	NIUPXONO
f  false detail--	NMQOZONO
f  false energy	OOPOOOZJ
f  false food()	SERQ]NMN
f  false food(-	PFUPYONO
f  false food-)	PPNMaMLL
f  false food--	OPQNZNMN
f  false food1	TMOOWOMN
f  false food2	SKNP[NMN
f  false food3	TLPOXNMN
f  false measure	RNONWITO
f  false measure()	SLMNUKTQ
f  false measure(-	QMOOWOOO
f  false measure-)	OONPVOOP
f  false measure--	ONMO[ONO
f  false milk()	OOOPUPOP
f  false milk(-	PLOPXPOP
f  false milk-)	OMOPVOOP
f  false seller	YNPOOONO
f  false seller()	ZONOLOOO
f  false seller(-	ONSPPPPP
f  false unknown1	WNPNTOMN
f  false unknown2	TNOOVOMN
f  false unknown3	VJPPWNMN
f  true #0/000	ZJPPPMPP
f  true #0/002	YIPPPNPP
f  true #01size	NMPPPVOP
f  true #02size	ONPPPVNP
f  true #05	[IOOOKOT
f  true #exact	UNPPPSLO
f  true #unit	RPOOOUMO
f  true #w0	RRPPPSNM
f  true #w0size	NMPPPWPP
f  true #w1size	NOPPPTPP
f  true #w2size	NOPPPUOP
f  true a	NNPPOVOO
f  true aunit	PMOOOWNO
f  true chatter	YQOONMOO
f  true chatter(-	VPPPOMPO
f  true detail	UTMONMOO
f  true detail(-	TTMOONPO
f  true energy	PMPPONI^
f  true food()	WWKNNMOO
f  true food(-	UWMPNLOO
f  true food-)	WNPPMOPP
f  true food--	WNPPLPPP
f  true food1	QVOOOMPO
f  true food2	WQOONMPO
f  true food3	WQNONMOO
f  true measure	VQOPNNOO
f  true milk()	MUPPPOPP
f  true seller	UQOOOMOO
f  true seller()	IZPPPNPP
f  true unknown1	VQPPOMPO
f  true unknown3	TROOOMPO
f and false #02	NOOPOUPO
f and false #04	NOPPNUPP
f and false #exact	OPNPOYMO
f and false #unit	OOMOOZOO
f and false #w0	NOMPOVOR
f and false #w2	MNOONWTO
f and false a	QOOONTPO
f and false asize	OOOOOXNO
f and false aunit	SNOONWMO
f and false chatter	VPQOMOOO
f and false detail	TONOTOOO
f and false energy	PRPPNUOM
f and false food()	ORRPRNNN
f and false food-)	NPROVNOO
f and false food--	NOMO[NOO
f and false food2	POVOOOOO
f and false food3	OLXOPOOO
f and false unknown1	XOPOKPPP
f and false unknown2	RPOOROOO
f and false unknown3	QOUONOOO
f and true food()	XMMOOPPP
f colon false #01	RPOPRLRO
f colon false #02	PPOPOOTO
f colon false #04	VOOORKOO
f colon false #exact	OPOPQJVR
f colon false aunit	PPPPPKUP
f colon false chatter	VOROLOOO
f colon false chatter(-	PLVPOPPP
f colon false detail	OLVOSOOO
f colon false detail(-	PJ[PMPPP
f colon false energy	OPOOONZK
f colon false food()	OI]OOOOO
f colon false food(-	OJVOSPOO
f colon false measure	VPPPNMPO
f colon false measure(-	PLWPOPPP
f colon false seller	LONPXPPP
f colon false unknown3	PMUPOPPP
f colon true #03	XOPPPKOP
f colon true #05	VNPOOOPO
f colon true detail	LVOPPPPP
f colon true energy	UOPPONLT
f colon true food()	PYIPOPPP
f colon true food(-	PVKPOPPP
f colon true unknown3	TMOPPPPP
f comma false #01	OOOOOTQO
f comma false #02	JOOOOSVS
f comma false #05	YONOOONO
f comma false #exact	MOOOORSR
f comma false #unit	PNOONOUQ
f comma false #w0	NOPOONQV
f comma false aunit	OOOONNWP
f comma false chatter	YLSNPNNN
f comma false chatter(-	NYSOLNOO
f comma false detail	PMWOSONO
f comma false detail()	QNROTOOO
f comma false detail(-	PURONOOO
f comma false energy	NOOONVUK
f comma false figure	VNOPNPPO
f comma false food()	PUWMMNNN
f comma false food(-	OUTOMOOO
f comma false food1	WMOOPOOO
f comma false food2	POSOROOO
f comma false food3	MQVOPOOO
f comma false measure(-	OUROMOOO
f comma false seller	TOOPOPPP
f comma false seller(-	OZMOMOOO
f comma false unknown1	UNPOQOOO
f comma false unknown2	UOUOLOOO
f comma false unknown3	QUSOLOOO
f comma true #exact	XPPPPIPP
f comma true #w0	NOPPPVPM
f comma true a	LPPPPVPP
f comma true aunit	NOPPPUOP
f comma true chatter	WMOOOOPO
f comma true detail(-	OWMPOOPP
f comma true energy	TOPPPNLT
f comma true food()	PWLOOOPP
f comma true food(-	PYLONOOO
f comma true unknown1	VMPPOOPP
f comma true unknown2	TOOOPOOO
f comma true unknown3	UKPPPPPP
f line false #02	YOPPONMO
f line false #exact	OOOOOYLO
f line false chatter(-	OVQONOOO
f line false detail(-	OXNOMOOO
f line false food()	N[OOLOOO
f line false food(-	OYPOLOOO
f line false food3	VRMOMPPP
f line false measure	ROOPOTMO
f line false unknown3	PWNOOOOO
f line true food()	OVMPOPPP
f stop false #02	LPPPOSSP
f stop false #w0	MOOOOQUP
f stop false chatter	ZLSOKOOO
f stop false chatter(-	OZMONOOO
f stop false detail	RLQQROOO
f stop false detail(-	OWOONOOO
f stop false energy	PPPPPSKR
f stop false food()	PYMONOOO
f stop false food(-	OZNOMOOO
f stop false food3	[NKONPOO
f stop false unknown2	QNVOMPOO
f stop false unknown3	RUMONOOO
f stop true #01	LPPPPWOO
f stop true #w2	NOPPOVOP
f stop true a	NPPPPTPP
f stop true aunit	MOPPPUOP
f stop true chatter	YMOOOOOO
f stop true food()	OXMOOOOO
f stop true food2	WMOPOOPP
f stop true unknown2	UNOPPOPP
f with false #01	OPOPPVMP
f with false #02	TOOPORMP
f with false #05	WOOONOOO
f with false #exact	NOOOO[KO
f with false #unit	SONOO[IN
f with false a	VOOORMOO
f with false aunit	UNNOPTMO
f with false chatter	YLSNONNN
f with false detail	MQXNPNOO
f with false detail()	RNWOMOOO
f with false detail(-	NPWOPNOO
f with false figure	WMOPOPPP
f with false food()	QO[MPMNN
f with false food(-	NPZNNNOO
f with false food-)	MPROWNOO
f with false food1	UOTOLOOO
f with false food2	TNWNONNN
f with false food3	SNXOMOOO
f with false measure	YMSONPMN
f with false measure(-	OMUOQOOO
f with false seller	VNQONOOO
f with false unknown1	VRNONOOO
f with false unknown2	UMROPOOO
f with false unknown3	ZKUNLONO
f with true chatter	YNOONOOO
f with true detail	YPKPOOPP
f with true food()	ZRHOOOOO
f with true food(-	PWKPOPPP
f with true food1	WNNOOOOO
f with true food2	VQMOOOPO
f with true food3	VMNPPOPP
f with true measure	UOPPPNOP
f with true unknown1	WNOOOOOO
f with true unknown2	VOOOOOOO
f with true unknown3	^KMOONOO
f#0/00  true unknown3	VJPPPPPP
f#01  false food()	MPVONPPP
f#01  false food(-	OVNPNPPP
f#01  true detail	LUPPPPPP
f#02  false food()	OMYONPOO
f#02  false food(-	OSQPOPPP
f#02  false food3	OKXPOPPP
f#02  false unknown3	KUROOPPP
f#02  true chatter	KUPPPPPP
f#02  true detail	IXPPPPPP
f#02  true detail()	KUPPPPPP
f#02  true food()	NWLPPPPP
f#02  true measure(-	MTPPPPPP
f#02  true unknown2	JVPPPPPP
f#02  true unknown3	LUPPPPPP
f#03  true detail	HXPPPPPP
f#03  true unknown3	JVPPPPPP
f#05  false unknown3	MTPPOPPP
f#exact  false detail	OUPPNPPP
f#exact  false food()	OTSOMOOO
f#exact  false measure(-	PUMPOPPP
f#exact  false unknown3	KWQOOPOO
f#exact  true #02	MOPPPUPP
f#exact  true #w2	PTPPPLPP
f#exact  true chatter	JVPPPPPP
f#exact  true detail	NXNPOOPP
f#exact  true detail(-	J\\NPNOPP
f#exact  true food()	L]LPMOPP
f#exact  true food(-	LTSPOOPP
f#exact  true food1	NRPPPPPP
f#exact  true food2	JXOPOPPP
f#exact  true food3	KXOPOOPP
f#exact  true measure	OMOOOXOO
f#exact comma true detail	ULPPPPPP
f#exact comma true food()	ULPPPPPP
f#unit  false food()	ORVOLOOO
f#unit  false food-)	LVPPOPPP
f#unit  false food2	PPTPNPPP
f#unit  false measure	PSRPPLPP
f#unit  false unknown3	OUOOOPPP
f#unit  true a	VPPPPJPP
f#unit  true chatter()	NTOPPPPP
f#unit  true detail(-	PRNPPPPP
f#unit  true food()	J\\LPOOPP
f#unit  true food(-	NWNPOOPP
f#unit  true food3	IVSPOPPP
f#unit  true seller	IXPPPPPP
f#w0  false a	ZPPPPGOP
f#w0  false detail(-	PVKPPPPP
f#w0  false food()	NQVOLPPP
f#w1  false chatter	VMOPOPPP
f#w1  false food()	KYOONOOO
f#w1  true detail()	VJPPPPPP
f#w1  true food()	LWOPPOPP
f#w1  true food(-	LVOPOPPP
f#w1  true measure	LOPPPUPP
f#w1size  true detail()	RNPPPPPP
f#w2  false food(-	OUOPOPPP
f#w2  false food2	VMNPOPPP
f#w2  false food3	LNVPOPPP
f#w2  false unknown3	VKPPOPPP
f#w2  true food()	NUNPOOPP
f#w2  true food(-	JXOPPPPP
f#w2 comma true food()	SMPPPPPP
f#w3  true unknown3	MSPPPPPP
fa  false chatter(-	NXMOOPPP
fa  false detail(-	OYJPOPPP
fa  false food()	JdJOKOOO
fa  false food(-	O\\HONPPP
fa  false food3	LVPPOPPP
fa  false measure	MOOPNXOP
fa  false unknown2	PTMPOPPP
fa  true #w2	OVPPPKPP
fa  true chatter(-	KYOPNPPP
fa  true detail(-	MYMPOPPP
fa  true food()	H^MPOOPP
fa  true food(-	NWNPOOPP
fa  true food1	VJPPPPPP
fa  true measure	GQPPOZPP
fa  true measure()	IOPPOZPP
faunit  false detail	USLONPPP
faunit  false detail(-	QXMOMOOO
faunit  false food()	LZQOLOOO
faunit  false food(-	NWQOMOOO
faunit  false food1	SKSPOPPP
faunit  false food2	PULPOPPP
faunit  false food3	NXKPPPPP
faunit  false measure	MTNPNTOO
faunit  false unknown2	\\KMOOPOO
faunit  false unknown3	MVOPOPPP
faunit  true #05	NSPPPPPP
faunit  true detail(-	MVNPPPPP
faunit  true food()	MXNOOOPP
faunit  true food(-	PUOOOOPO
faunit  true measure	QLPPPUPP
faunit  true unknown2	MUPPPPPP
faunit  true unknown3	WIPPPPPP
faunit comma true detail	UKPPPPPP
faunit with true food()	OIYPPPPP
fenergy  false measure	MRPPOSPP
fmeasure  false detail(-	PTMPOPPP
fmeasure  false food()	ORRONPPP
fmeasure  false measure	POPPPUNO
fmeasure  false measure()	POPPPUMP
fmeasure  true detail()	LTPPPPPP
fmeasure  true food()	J^KPOPPP
g#0/04 name 	PONPSPPP
g#01 name 	JOPPYPOP
g#02 name 	LIOP]PPP
g#03 name 	LLOP\\PNP
g#04 name 	LKNP\\PPP
g#05 name 	ILOP\\PPP
g#unitcup name 	PMNPUPPP
g#w0half name 	MNNPZNNP
g#w2 name 	ELNPbPPP
g#w3 name 	KNOPYPPP
g196 name 	PNKPVPPP
g60 name 	NNMPWPPP
g^ part 	NQNPUOQO
g^ part and	PKWPNPPP
g^ undefined 	a_FJFXGL
g^ undefined and	aRJNKOMN
g^ undefined colon	YZFNLRKO
g^ undefined comma	T^GMKUKN
g^ undefined in	bRKNLKMN
g^ undefined line	UTLONNLR
g^ undefined on	[UINLRMN
g^ undefined on ,	RVKPOPPP
g^ undefined stop	S^HMKVLL
g^ undefined with	\\WGMIULN
gaffogato name comma	OLVPOQPP
gaffogato part 	PNUPMPPP
gair fried name 	LOPPUPPP
gair name 	LONPXPPP
gaiyu name 	LPTPPMSP
gakuri name on	OTOPMQPP
galbap name 	XPNPMPMP
galbap name in	VONPLPPP
galmond name 	VKOOPPQO
galmond name comma	OQSPLROP
galphonso name 	PNOPTPPP
galpro name 	NPVPLPQP
gamericano name 	TVPPIPNO
gamericano name with	STIPNRPP
gamti name 	RTPPKPPP
ganmitsu name with	OLUPPPPP
ganmitsu part 	LPZPJPPP
ganna name 	PVPPKPPP
ganpan name 	PRTPKPOP
gappam name with	PQMPSPPP
gapple name 	TSMONOPO
gapple name colon	OPOPQMTP
gapple name comma	UPLPPQOP
gapple name with	RWKPNOPP
gapplesauce name 	OTPPMROP
gapricot name 	TNPOWPHP
garepa name with	NNXPMPPP
gasahi name 	KOKP\\POP
gasparagus name 	PXMPOONP
gasparagus part 	JPPPVPPP
gavocado name 	MULPQMUO
gavocado name comma	ONUPMRPP
gavocado name on	MONPTSPP
gavocado name with	P[GPOPPP
gayam name 	LOPPUPPO
gbaby part 	PKUPPSMP
gbabybel name 	QROPMPQP
gbacon name 	PPLPTLSP
gbacon name and	PUOPONPP
gbagel name 	ZRQNIMQO
gbagel name comma	VOPPLPPP
gbagel part comma	PTLPOPPP
gbagel part on	LLTPPTPP
gbagel part with	PVKPNPPP
gbaguette name 	WQOQIPPO
gbailey part 	SPNPPPLS
gbajji name 	RNQPNMTP
gbakar name 	QQRPLPPP
gbake name 	POVPJPRP
gbake part 	PPUPLPMS
gbaked name 	INOPZPQP
gbaklava name 	SPPPNPPO
gbaleada part 	ROUOKPPP
gball name comma	TTIPPPPP
gball part 	TNSPLPPP
gbanana name 	WSJONPPO
gbanana name and	TTNPKPPP
gbanana name comma	SUMPLRNP
gbanana name in	VONPONPP
gbanana name line	RTMPPNPP
gbanana name on	UOPPPOMP
gbandung part 	PPLPTPNR
gbao name 	TOTPLRLP
gbao name and	OVOPKPPP
gbar name 	UMWOKROM
gbar name comma	QNTPMPQP
gbar name with	OJPPWPPP
gbar part 	TOJOVNOP
gbarebell name 	TPUPJNOP
gbarebell part 	WONPPNNP
gbarilla name 	OPPPTONP
gbarra name and	PVPPJPPP
gbaskinrobbin name 	JPQPWPOP
gbaskinrobbin part 	IPOPXPPP
gbath name with	PVJPPPPP
gbatter name 	PLNPVPPP
gbean name 	NPLPVRLR
gbean name and	SSMOPPOP
gbean name comma	KQNPVOQP
gbeef name 	LLNPZPPP
gbeef name and	OHMP\\PPP
gbeef name with	OPIPWPPP
gbeef part 	NPMPVPPP
gbeef part comma	PPTPNPOO
gbeehoon name 	TUKPMPPP
gbeet name comma	OVNPNPPP
gbelvita name 	QNOPNKYP
gbenny name with	PLTPPPPP
gbento name 	QLUQKPRP
gbento name with	PLTPPPPP
gbento part 	POVPMPPP
gbento part and	PJUPPRPP
gbento part comma	PNSPPPPP
gbeurre part 	PPTPLPPP
gbhaat name 	USKPNPPP
gbhaji name comma	PLNPVPPP
gbhakri name 	OTNPOLTP
gbhurji name 	PMSPPTMP
gbhurji part 	PPUPLPPP
gbibimbap name 	VKQRMOPP
gbibimbap name with	OIXPOQPP
gbibimbap part 	QQSRIPPP
gbibimbap part comma	QUKPPPPP
gbing name 	ONQSNQOP
gbingo name 	IPPPXPPP
gbira name 	NPMPWPOP
gbircher part comma	PMSPPPPP
gbiryani name 	LPVQHPWO
gbiryani name colon	MOUPNQPP
gbiryani name with	QVJPPPPP
gbiryani part 	TOSPJPLT
gbiryani part and	NMUPPPPP
gbite name 	PPTPKROP
gblack name 	NQMPVPOP
gblini name with	PVOPLPPP
gblintz name with	MNUPPPPP
gblizzard name 	PPVPIPRP
gblt name on	PMVPMPPP
gblueberry name 	TSKOPRMP
gboard part comma	PMSPPPPP
gboat name 	PKOPVPPP
gbob name 	OONPVOOP
gboboty part 	PPLPTPPP
gbodega part 	POVPKPPP
gbokkeum name 	OTOPNPPP
gbol name 	LNSPSOQP
gbolognese part 	PKUPPRNP
gbolognese part line	PJVPPPPP
gbone name in	ONMPWPPP
gborscht part 	PPTPLPPP
gbournvita name with	PJVPPPPP
gbowl name 	RH_RDSON
gbowl name colon	ULRPNTMO
gbowl name with	PE]PPOPP
gbowl part 	PFURVOPP
gbowl part and	OLSPPRPP
gbowl part colon	PJVPPPPP
gbowl part comma	SGZOOPOO
gbowl part line	PIYPOPPP
gboy part 	POUPLPPP
gbran name 	OVNQMOOP
gbran name with	PUMPOPPP
gbratwurst name in	MSMPPSPP
gbread name 	QWLOMMSP
gbread name comma	OTMPPPPP
gbread name with	PNLPWPPP
gbread part in	OLUPPPPP
gbreakfast part 	PPTPLPPP
gbreast name and	LVOPOPPP
gbreezer name 	SPTPJPPP
gbrew name 	QPTPMRMP
gbrew part 	OPLPRPSP
gbritannia name colon	OPNPXPLP
gbroccoli name 	RTKQMORP
gbroccoli name and	QUMPMPPP
gbroccoli name comma	RQRPJSPP
gbroccoli name with	QVKPPPPP
gbroth part 	MPNPVPPP
gbroth part and	NMTPPQPP
gbrowny name 	WOQOMNPO
gbrowny name comma	YOOPMNNP
gbrowny name with	PVLPOPPP
gbuchu name 	PUOPLPPP
gbuckwheat name 	OLQPTPPP
gbuckwheat part 	PUNPLNRP
gbuddha name 	EPPP\\PPP
gbuldak name 	RNMNZNMP
gbulgur name 	MWOPMPPP
gbun name 	VTJONPPO
gbun name comma	NPRPVOOM
gbun name with	ONUPOPPP
gbun part 	PPKPUPPP
gburger name 	TOTRJMPP
gburger name and	QXNPJPPP
gburger name comma	RTJPNROP
gburger name on	VPNPPMPP
gburger name with	PLVPNROP
gburger part comma	ULROOQON
gburger part in	LNSPPTPP
gburrata name 	OWNPLMTP
gburrata name with	PVKPPPPP
gburrito name 	UOQQKNRO
gburrito name with	PHSPVPPP
gburrito part 	PNSRMOOQ
gbutter name 	RSJOTQKS
gbutter name and	LRNOVOPO
gbutter name with	OSLPRPPP
gc name 	OOOPTPPP
gcabbage name 	NVJPORPP
gcabbage name comma	JPUPQPPP
gcabbage name with	PMMPVPPP
gcaesar name 	PIOPWROP
gcaesar name with	PNVPLPPP
gcaesar part 	PORUKPPP
gcaf name 	MMPPWPPP
gcake name 	VOQNMKUO
gcake name comma	RNMPVOOO
gcake name in	TOSPLOPP
gcalamari name 	STNPKORP
gcamembert name with	PTNPNPPP
gcane name 	OOOPUPOP
gcanele name and	LQPPPTPP
gcanned name 	OMPPUPPP
gcannelloni name 	TQPPKPQP
gcantaloupe name 	RUOOLRNP
gcappuccino name 	UOSOLQMP
gcappuccino name with	ULQPOPPP
gcappuccino part 	LORPSPPP
gcaprese name 	PNVPLPPP
gcaramel name 	LKLP\\PRP
gcarbonara name 	MRQPNPSP
gcardamom name 	MNPPVPPP
gcarrot name 	SOKPTROP
gcarrot name and	NNNOXPOO
gcarrot name colon	PPSPMPLT
gcarrot name comma	OQKPSSOO
gcarrot name with or	MPPPTPPP
gcashew name 	ZNKOMPQP
gcass name 	QPLPSOQP
gcasserole name with	PJTPRPPP
gcauliflower name 	SLLPTPRP
gcauliflower part comma	OPVPMPPO
gcelery name with	MSLPUPPP
gcereal part 	PRHQUPPP
gcevich name 	POVPKRNP
gcha name with	VIRPPPPP
gchaat name 	TJTPNRNP
gchaat name with	OMTPPPPP
gchai name 	TPSPJQNO
gcham part 	PSJPSROP
gchapati name 	QXNPIOQP
gchapati name with	PULPPPPP
gchawal name 	RTNPLPPP
gchawal part line	PLTPPPPP
gchawanmushi name with	NLVPPPPP
gcheddar name and	PJOPXPPP
gcheerio name comma	TQLPPPPP
gcheese name 	QPJOTOSP
gcheese name and	PMMOWOQO
gcheese name line	NVLPOROP
gcheese name on	QITPTPPP
gcheese name on a	PPUPLPPP
gcheese part 	SOKPSPRO
gcheese part on	MKVPOSPP
gcheeseburger name 	JPWSLPPP
gcheeseburger name and	LTOPMUOP
gcheeseburger name comma	PRLPUPNP
gcheeseburger name with	UMRPOMPP
gcheeseburger part 	NOUNPPPP
gcheeto name 	NNLPXPPP
gchef name 	PMLPWPPP
gcherry name with	NNUPOPPP
gchestnut name 	OORPMOTP
gchicken name 	LRIQXPRP
gchicken name and	LPMPVROP
gchicken name comma	NSJPVSMO
gchicken name in	PMVPPMPP
gchicken name madewith	PMSPPPPP
gchicken name with	NUKPSQOP
gchicken part 	MQQQRONQ
gchickfila name 	PMNPUPPP
gchikuzenni name 	RSOPLPPP
gchikuzenni part 	PPQPNPKU
gchilaquile name with	PWIPPPPP
gchili name 	MLLPYRLS
gchili name comma	OSNPPPPP
gchili name with	OWJPPPPP
gchilla name 	PQOPPJVP
gchilla name with	PTLPPPPP
gchip name and	QUOPKQPP
gchip name with	OWMPNPPP
gchip part 	OPJPVPOR
gchipp name 	LPNPVPPP
gchirashi name 	UOQPMPNP
gchirashi part 	PNUPMPPP
gchive name 	PLOPUPPP
gchobani name 	OOLPWPPP
gchocolate name 	ULHPYNRO
gchocolate name and	QKNSRRPP
gchocolate name colon	RPLPTPOP
gchocolate name madewith	POLPVOPP
gchocolate name stop	OKOPWQPP
gchocolate part and	MOXPMPPP
gchop name 	LUPPNPSN
gchop name comma	PSNPPPPP
gchop name with	NXJPPPPP
gchop part 	NPLPVPPP
gchopped name 	QMOPSPPP
gchow name comma	PLTPPPPP
gchow part 	JPVPQPOP
gchowder name 	UNQPLRNP
gchowder name with	PTLPPPPP
gchowder part 	OOTQLPPP
gchunk name 	NKWPPPPP
gchunk part 	PUPPKPPP
gchutney name 	PYMPJQOQ
gciabatta name 	VPOPNPNP
gcinnamon name 	OJNPYQOP
gclam name comma	PUMPOPPP
gclam name with	POLPVPPP
gclementine name 	XPNPIRNP
gclif name 	MPOPVPOP
gcluster name 	MPPPPPTP
gcobbler name 	LNPTRPPP
gcoco name 	NNOPWPOP
gcoconut name 	QLNPUNRP
gcod name 	MVOPOOPP
gcod name on	TPPPPLPP
gcod name with	PUIPSPPP
gcoffee name 	TSSNIOOP
gcoffee name stop	RROPOPNP
gcoffee name with	ORPPOPPP
gcoffee part 	QNLOVPPO
gcoke name 	XNLOPOOQ
gcoke name and	UQPPPKPP
gcola name comma	PQKPUPPP
gcold name 	NMOPVPPP
gcole name 	LNOPVOQP
gcoleslaw name 	RVNPJOQP
gcongee name 	RUNPJRPP
gcongee name with	OTNPOQPP
gconnoisseur name 	OOOPUPOP
gcooked name 	LHOP]PPP
gcooky name 	POLOQNXO
gcooky name comma	OMLPYOOP
gcooky name with	ULLPTOPP
gcorn name 	UNNNSNPP
gcorn name and	OQNPQQPP
gcorn name on	MNOPXPPP
gcorner part 	PPMPSPPP
gcornflake name with	OTMPOQOP
gcourgetti name 	PVNPLPPP
gcouscous name 	OOSPOPLS
gcouscous part 	LUNPQPPP
gcrab name 	OJOPXNSP
gcrab name with	PWKPOPPP
gcracker name and	OSOOKTQO
gcream name 	ONOPUPNQ
gcream name comma	RWOPLOOO
gcream part line	PKUPPPPP
gcreamer name and	OTNPPPPP
gcrepe part 	POWOKPPP
gcrisp name 	UQSOJOOO
gcrispbread name with	PTLPPPPP
gcroissant name 	[SNOJKRO
gcrumble name with	PVJPPPPP
gcrumpet name 	TQOPKPSP
gcrumpet name with	NXLPOPPP
gcruskit name with	PTMPOPPP
gcu name 	PMOPTPPP
gcucumber name 	OQLQTQOP
gcucumber name and	PQPPPQOP
gcucumber name comma	OWLPNSON
gcucumber name with	MXMPPPPP
gcuisine name 	PMOPVOQN
gculture name 	PMNPWPNP
gcup name 	LMTPPRQP
gcupbap name 	PNVPLPPP
gcupbap part 	WOJPQPPP
gcupcake name 	TQNONPOP
gcupcake name with	PKWPOPPP
gcurd name 	PKMPWPPP
gcurry name and	SROPKQRP
gcurry name comma	QPGPYPOP
gcurry name with	TOOPRMPP
gcurry part 	QOTQKPOP
gcurry part and	NTOPOPPP
gcut name 	PMPPTPPP
gdaging name 	VPMPMPPP
gdahi name 	OVOPLOQP
gdaifuku name 	OPRPMPSP
gdaikon name 	PTOPLSNP
gdakgalbi name with	LYNPMPPP
gdakjuk part 	UPLPPPPP
gdal name 	RVOPKQNO
gdal name and	RUOPJPPP
gdal part and	PLTPPPPP
gdaliya name with	PMTPOPPP
gdanhobak name 	TPLPPMSP
gdanish name comma	KOOPTPTP
gdate name 	VJMOUNRP
gdate name with	PVMPNPPP
gdaveshotchicken name 	PNPPSMSP
gday name 	PNVPLPPP
gdaz name 	PLOPUPPP
gdeal name 	PPYPHPPP
gdeal part 	POKPVPPP
gdeal part comma	PLXOOPPP
gdecaf name comma	OOKPWPPP
gdecaf name with	PPLPUPPP
gdegermed name comma	PPLPTPPP
gdeopbap name 	WNQPLNOP
gdevil name on	LPPPTPPP
gdill name 	PNNPTRNP
gdiner part comma	PJVPPPPP
gdinner name with	PF^PMPPP
gdinner part in	OPOPSPPP
gdip name 	OTNOMROR
gdog name 	WOQPLQLP
gdog part 	UNPPOOPP
gdogfish name 	LOPPVPPP
gdon name 	VOUOKONP
gdon part on	PLTPPPPP
gdorito name 	JPQPTPRO
gdosa name 	URROIJUP
gdosa name with	RTLPOPPP
gdosirak name 	OOUPMPPP
gdouble name 	LOQPTSMP
gdouble name comma	ONVPLSNP
gdoughnut name 	ZNOOKNRO
gdoughnut name comma	TOOPPPOP
gdoughnut name with	PJUPRPPP
gdouhua name with	PWMPLPPP
gdressing name comma	LRMPVPPO
gdressing name with	PNMPUPPP
gdried name 	PMNPUPPP
gdrink name colon	KPKP\\PPP
gdroetker name 	NMJPZPPP
gdrumstick name 	MTPPPNRP
gdrumstick name comma	LQIO[PPP
gdrumstick part 	LPMPWPQP
gdry name 	OKNPYOOP
gdumpling name 	VQMMMNTP
gdumpling name comma	UPLPOPQO
gdumpling name with	QYGPOPPP
gdunkin name 	ONOPWMPP
gdurian name 	WNOPMMSP
gedamame name 	OXLPMSMP
gedamame name in	IPWPPPPP
gegg name 	QWJOQPPO
gegg name and	PTMOQPOO
gegg name colon	ORNPONTP
gegg name comma	TUMOJQPP
gegg name line	RVMPPPNP
gegg name stop	TPMONSNO
gegg name with	RTKPPPPP
gegg part 	KMQPWQPP
gegg part and	PNPPSPPP
gegg part comma	QSLPOPQP
geggplant name comma	LRQPRPPP
geggplant name with	POLPVPPP
gehomaki part 	OPYPHPPP
geinspanner name comma	PMTPOPPP
gelite name 	PONPWMOP
gempanada name 	PPMPOOWP
gempanada name with	PLTPPPPP
gempanada part 	SNRPMORP
genergy name 	ONVPLPRP
genergy part 	OLWPOPPP
gespresso name 	XNOONNPP
gespresso name with	RUKPOPPP
gew name with	TSJPPPPP
gew part 	PPKPUPPP
gextra name 	PNPPXMLP
gezme name 	OVPPKPPP
gfafda name 	PTPPLPPP
gfage name 	IQKP\\NRP
gfah name 	NOUPNPPP
gfajita name with	NLVPPQPP
gfalooda name with	PIXPPPPP
gfamous name 	JNMP\\PPP
gfan name 	OKZPMROP
gfan part 	RMKPVPPP
gfashioned part 	OPSPPPOP
gfeta name 	QMLPUORR
gfever name 	MNPPVPPP
gfiber name 	OPPPZLKP
gfig name 	ONPPQOSP
gfigure name 	DMPP\`PPP
gfinger name comma	ORIPUNSP
gfish name and	ONNPUPPP
gfish name with	PMNPVPPP
gfiveguy name 	PMOPVOPP
gflake name 	TQNPNQOP
gflake name with	PXIPOPPP
gflan name comma	PNMPUPRO
gflapjack name 	RPOPLMWN
gflatbread part and	PKVPOPPP
gflip name 	OOVPLPPP
gfloat name with	PJVPPPPP
gfloss name 	PPLPTPPP
gflour name comma	JOQPVPPP
gfoam name 	PIOPXPPP
gfoo part 	PNVPLPMS
gforest name 	POMPTPPP
gfrancomanca name 	MPPPVONP
gfrappuccino name 	QOSQJOTP
gfresh name 	NJOPYPPP
gfreshly name 	ONOPTPPP
gfried name 	NLNPYPPP
gfrittata name 	NTSPHPRP
gfrittata part comma	ROOPPPSM
gfritter name 	TRJPOORP
gfroyo name with	PVKPPPPP
gfrozen name 	NKPPWPQO
gfru name 	PMOPTPPP
gfruit name 	HLTPXPPP
gfruit name comma	RRJPUMPP
gfruit name with	NNNPWPPP
gfry name 	SULPJLTR
gfry name comma	ORKPSPPQ
gfry name in	LUNPPQPP
gfry name with	ORLPSPPP
gfry part stop	PPPPPOKV
gfu part 	JPTPRPPP
gfun name 	VQOPLMRP
gfun name with	OPSPNPPP
gga part 	POTSKPPP
ggai name comma	PLUPPPPP
ggai part 	UPMPOPPP
ggalbi name 	MSNPQOQP
ggammon name 	STOPKNRP
ggammon name comma	PUMPOPPP
ggaraetteok name 	UOLPPNRP
ggarlic name 	OONPUPOP
ggarlic name comma	PPTPMPPP
ggchicken name 	NRPPNTOP
ggelato name 	TMVPMPMP
ggelato part in	KSOPPSPP
gghee name 	USOPIPPP
gginger name 	RJNPWORP
ggingerbread name 	QMPPRPPP
gglory part 	PPWPJPPP
ggnocchi name 	WSMPOOJP
ggnocchi name in	NNWPMPPP
ggnocchi name with	NYKPNQPP
ggo name 	RPRPLQOP
ggo part 	XPNONPOP
ggold name 	NMOPVPPP
ggoldfish name 	PSRPKPPP
ggood name 	MMOPYPPP
ggoreng name with	LSNPOUOP
ggousto name 	PPKPVPPP
ggozleme name 	PNVPMPPP
ggrade name 	PMPPVMPP
ggrain name 	ONOPTPPP
ggranola name 	TTLPMNRP
ggranola name and	QTOPLPPP
ggranola name with	PWJPPPPP
ggranola part 	PPSPNPPP
ggrape name 	VMOOMOTP
ggrapefruit name 	QPMQMPSP
ggrated name 	PLPPUPPP
ggreen name 	OPOOVPLR
ggreen name stop	MKPPXPPP
ggrey name 	PKMPZOOP
ggrey name with	PUKPPPPP
ggrilled name 	PMOPUPPP
ggs name 	NONPYONP
gguacamole name 	NSOPNNQT
gguacamole name and	PVPPKPPP
gguan name 	PLNPWPPP
gguava name 	PKOPWPPP
ggui name 	TNOPOMSP
ggukbap part 	SORPMPPP
ggum name 	PMUPNPPP
gguo name 	MOVPOPPP
ggyg name 	ONOPUPOP
ggyro name with	MKXPPPPP
ggyro part 	NPTSKPPP
ggyudon name 	PORPMNTP
ghaddock name 	PTSMKQOP
ghaidilao name 	PPVPJPPP
ghalloumi name 	RTMONPNR
ghalloumi name and	PLOPUPPP
gham name 	POMPTRPP
gham name and	NHNP]PPP
gham name comma	OQSPLPPP
ghamburger name comma	OPNPUOOP
ghash name 	PQTPKPPP
ghash part with	OVKPPQPP
ghashbrown name 	RRNPMMTP
ghazelnut name 	PKPPUPPP
gheinz name 	OOOPUOOP
ghellofresh name 	POKPVPPP
gheytea name 	MLUPUONP
ghiyayakko name 	PUNPMRNP
ghobnob name 	TROPNLRP
ghokke name 	PVPPJPPP
ghole name with	PVKPPPPP
ghole part in	NKWPOPPP
ghomemade name 	PMOPUPPP
ghoney name 	OLLOZPOQ
ghoney name and	PROPPPOP
ghoneycomb name 	UONPNPPP
ghorlick name with	PKUPPPPP
ghoroyoi name 	RLVPLOQP
ghot name 	NLOPYPOP
ghotcake name with	PVKPPPPP
ghotdog name 	UQOPLOQO
ghotdog part in	KMSPPUPP
ghotpot part 	OPMPTPPP
ghsp name 	PNWPKPPP
ghuel name 	POTPLPQO
ghuevo name 	PONPWLPP
ghummus name with	QUKPPPPP
ghusband name and	MOPPVOPP
gicecream name in	VPPPPKPP
gicecream name with	MVLPOSPP
giced name 	NLNPZPPP
gicing name 	UOPPOMPP
gidiyappam name 	PSPPMNRP
gidli name 	OOOPPKWP
gidli name madewith	PKVPPPPP
gidli name with	OZHPOPPP
gimmunity part 	PPUPKPPP
ginjera name 	NVMPOPPP
ginside name 	PMOPWONP
ginstant name 	PLOPVPPP
gipa name 	WPOPOOLP
gjaffle name with	PMTPPPPP
gjagariko name 	PPXPHPPP
gjalebi name 	WNOPMPPP
gjalna name 	PMNPUPPP
gjam name 	QVLQMQMQ
gjamba name 	POPPTOOP
gjambalaya name 	WOQPNMNP
gjatz name and	OUPPMPPP
gjelly name 	MNSPSPPO
gjelly name and	PTPPMPPP
gjelly name on	OORPTLPP
gjelly part 	RPLPRPPP
gjelly part line	PLTPPPPP
gjelly part on	PPSPNPPP
gjeni name 	NNPPTPPP
gjerseymike name 	MPOPTPPP
gjianbing name 	NUORMPPP
gjianbingguozi part 	PPLPTPPP
gjicama name 	MVPPMSNP
gjinro name 	INOPWPQQ
gjjamppong part 	PNUONPPP
gjjigae name comma	ORNPPROP
gjjigae part 	PNWPLPPP
gjokbal name with	NUMPPPPP
gjollof part 	MPNPVPPP
gjordan name 	OOOPUOOP
gjuice name 	OOSPONQO
gjuice name and	NWLPOQPP
gjuice name with	OF[PQPPP
gjuice part 	MLTPSQRN
gjuice part and	PIXPPPPP
gjuice part comma	OKXPOPPP
gk name with	OUMPOQOP
gkachori part 	WOMPNPPP
gkadha part 	OPWPKPPP
gkadhi name 	NVQPKQPP
gkagome name 	PMOPTPPP
gkaisendon part 	PPTPMPPP
gkakigori name 	PPWPJPPP
gkakigori part 	OPLPUPPP
gkalguksu part 	PPSPMPLT
gkangkong name 	QTNPMPPP
gkari name 	ROPPKPUP
gkat name 	RLTPOPNP
gkatsu name 	NLPPWNRP
gkatsu part 	PPLPUPPP
gkaya name 	PMPPTPPP
gkazunori name 	PMPPVPMP
gkcal name 	LNSPSNRP
gkebab name and	PSPPMPPP
gkefir name 	QUPPKOQP
gkenchinjiru part 	OPRPOPLT
gketchup name 	TQOPLPQP
gketupat name 	MSOSNSMP
gkfc name 	LLSPWOOP
gkhachapuri name comma	TMQPNPPP
gkhichdi name 	RTRPHNRP
gkhichdi name with	PVJPPPPP
gkid name 	KPPPPPVP
gkielbasa name 	PSPPMPPP
gkimbap name 	PPRQKKWP
gkimbap part 	QNUPMPPP
gkimchi name 	OXLPLQOP
gkingsmill name 	NOOPUPOP
gkinpira name 	OQRPMPLU
gkitkat name 	TOSPMPNP
gkiwi name 	RPPOKQTP
gkiwi name comma	USLPNOPP
gkombucha name 	TLWNLPPP
gkongguksu name 	SPRPJPPP
gkongguksu name comma	POTPMPPP
gkongguksu part in	NOSPPPPP
gkopi name 	NQLPVQOP
gkorma name colon	UPMPNPPP
gkronenbourg name 	PNNPTPPP
gkueh name 	QMTPOOPP
gkueh name comma	OMVPNPPP
gkulcha name 	PTPPMMSP
gkun name 	ONYPJPPP
gkwayteow part 	PPLPTPSM
glababdar name 	OQPPPULP
glabneh name 	PUNPMOQP
glager name with	WONPOLPP
glaksa name 	PPQPMOTO
glaksa name with	RKTPOPPP
glaksa part 	TMLPRPPP
glamb name 	KNQPWPPP
glamb name comma	OQKPUQPP
glarge name 	NMNPVRNP
glasagna name 	YRNPJNOP
glasagna name comma	TRJPPOQP
glasagna name with	SQJPRQPP
glasagna part 	ROLPTPPP
glassi name with	PIWPPQPP
glassi part and	PKUPOPPP
glatke part 	NPVPMPPP
glatte name 	ZNUQEPON
glatte name and	XOOPNLOP
glatte name comma	RPMOOPSO
glatte name with	ULTPONPP
glatte part 	NQPPUNNP
glawson name 	MOOPUPPP
glay name 	MJLP]PPP
gleaf name 	NSNPPTMP
gleek name 	PLNPVPPP
gleek name and	PNPPSPPP
gleek part 	MPPPSPLU
gleeuwen name 	NKQPUNSP
glemak name 	ORPUKPPP
glemon name 	NGPP[QPP
glemon name and	OMOPVPPP
glentil name 	PJRPTNRP
glesserevil name 	MONPWPPP
glettuce name 	LTKPSROP
glight name 	PKNPXPPP
glime name 	RJOPWPNP
glime name and	OOOPSPPP
glindt name 	PSMPTLPP
glinguine name 	JRQOOOWO
gliver name 	OOUPNPPP
gllaollao name 	KPVPNPSP
gloaf name 	SPNPPPPP
glodeh name 	RSOPLPPP
glolly name madewith	LPUPOPPP
glontong name 	RQRPJPPP
glorraine name 	PQOPLOUP
gluckin name 	OMLPYPPP
gluwei name 	PPUPLPPP
gmac name 	UPPLLPTO
gmac name and	PMPPTPPP
gmacaron name 	XRQPHOOO
gmacaron part 	OPLPVPPP
gmacchiato name 	LPWPMPQP
gmacchiato part 	QPUPLPNP
gmackerel name 	MTQPMROP
gmackerel name and	PJOPWPPP
gmackerel name on	OUOPKQPP
gmadeleine name comma	JSPPPTPP
gmaggi name with	PWJPOQPP
gmaki name 	QNOPRMTP
gmalatang name 	NLXRMPPP
gmanchurian name 	ONUPMPPQ
gmandarin name 	PROPNPSO
gmandu name with	PLTPPPPP
gmango name 	RLMQVOPP
gmango name comma	TRLPMNTP
gmangu name 	PWLPNPPP
gmantou name 	ROOOOVLP
gmaple name 	PJOPWRNP
gmarg name 	TQNQMPPP
gmargherita name with	PJVPPPPP
gmarinara name with	PKVPPPPP
gmarksandspencer name 	LMOPYPPP
gmarmite name 	PQPPPULP
gmarsala part 	PPMPSPPP
gmartini name 	UOPPLPOP
gmartini name with	QLUPOPPP
gmasala name 	OPNPPWMO
gmash name 	PSTPIRNP
gmash part and	PJVPPPPP
gmatcha name 	LLQQVOQP
gmate name 	OMXPKPPP
gmatzo name 	NWOPLPPP
gmayonnaise name 	MNKPWRQP
gmayonnaise name with	OUMPOQPP
gmcdonald name 	PJOPYOOP
gmeal name 	NOVPOQPO
gmeal name on	VONPPMPP
gmeal name with	PJXPOPPP
gmeal part 	PMUPOPMR
gmeat name 	PMNPUOQP
gmeatball name 	ORKPTNRP
gmeatball name with	PWJPOPPP
gmeatloaf name madewith	PPKPUPPP
gmee name 	MPVRMPOO
gmee name with	TKSPOPPP
gmee part 	RMTPNOOP
gmeiji name 	NPPPVONP
gmein name 	PPNROROO
gmein part 	OPQPQPLT
gmelon name 	NUNPKOSS
gmelon name comma	OPMPTPPP
gmelt name 	UPQPIOSP
gmelt name on	QPSPMPPP
gmelt name with	PMTPPPPP
gmelt part 	SMMTPPPP
gmendocinofarm name stop	PLPPUPPP
gmerlot name with	VNMPPPPP
gmess part 	PPUPKPPP
gmethi name 	LNRPTPPP
gmezze part 	PPTPLPPP
gmian name 	PQPRMPPP
gmian name with	OLUPPPPP
gmian part 	UNMPQPOP
gmilk name 	ORNNPPQQ
gmilk name and	LWLOQROO
gmilk name colon	OPHPYOOR
gmilk name stop	PSMPOMTP
gmilk name with	TJPPQPPP
gmilkshake name madewith	POSPNPPP
gmilkshake name with	PGYPPPPP
gmilkshake part 	VPOPJPPP
gmince name 	QRPPMRNP
gmince name and	PUPPKPPP
gmince part 	RTOPKPPP
gminestrone name 	VMTOLPNP
gminestrone part 	MOTPNOSO
gmini part 	PPVPMNOP
gmint name 	PJOPWPQP
gminute name 	MNOPUPPP
gmisfit name 	PNLPUPPP
gmiso name 	PPKPURNP
gmix name 	UOQPLPPP
gmochi name 	UKOPPORP
gmochi name and	NSPPOPPP
gmochi part 	XONONOOO
gmojito name 	VMRPPPKP
gmojito name with	PLUPOPPP
gmojito part 	POUPLPPP
gmomo name 	MRTPMPPP
gmomo part 	RQRPLMSP
gmomo part in	RRLPPPPP
gmozzarella name 	PQNPTOOP
gmozzarella name comma	QTPPLPPP
gmudde name 	PTOPMLTP
gmuesli name 	PWNPLMRP
gmuesli name with	NXLPNPPP
gmuesli part 	OOTPNPPP
gmuffin name 	TVLOLPOO
gmuffin name comma	OMKPXPPP
gmuffin part 	PMTPOPSM
gmuffin part and	PIXPPPPP
gmultigrain name 	PLPPUPPP
gmushroom name 	QNJPVOPR
gmushroom name comma	NTOPNPPP
gmussel name in	MPUPOPPP
gnaan name 	PSOPNVJP
gnacho name 	TQMPONQP
gnacho name comma	RKQSPMRO
gnacho part 	PKVPOPOQ
gnaengmyeon name 	OMWPNQOP
gnando name 	NKOP\\NNP
gnasi name 	NYNPKNTO
gnatto name 	PWOPJOQP
gnature name 	LONPXPPP
gneck name 	UPMPNPPP
gnectarine name 	UQOPNLQP
gneep name 	PUPPLPPP
gnicoise part 	PNSPPPPP
gniuroumian name 	UPOOPLPP
gno name 	POPNWLPP
gnonfat name 	NLPPVPPP
gnoodle name 	SOTPLMQO
gnoodle name comma	NOQPQPQP
gnoodle part 	QRNOSOLS
gnoodle part in	SOOPOPPP
gnoodle part line	OWLPOPPP
gnoodle part with	PVJPPQPP
gnoon part 	SPMPPPPP
gnugget name 	QQNPLQSO
gnugget name comma	PRPPLOSP
gnut name and	OJOPWQPP
gnut name comma	NNNPWPPP
go name 	MONQVOPP
go part 	VOQOJORO
goat name 	TQPOPPMO
goat name comma	UUJPLPQO
goat name with	NXLPOPPP
goat part 	RKWPLPQP
goat part and	OKUPPQPP
goat part comma	PFZPORPP
goat part with	OTNPOPPP
goatcake name 	NUMPOMSP
goatcake name with	OXJPOPPP
goatmeal name 	UUPOJQMP
goatmeal name and	VORPKMPP
goatmeal name in	PKXPPNPP
goatmeal name with	PVNPMPPP
goatmeal part 	QSFPVQOP
goatmeal part line	PKUPPPPP
gochazuke name 	OMUPOPPP
goden name 	PKXPNPPP
goil name 	RRNPMMRR
goj name 	MLTTOQOP
gokonomiyaki name 	KMVPMPTQ
gold name 	LNOP[PMP
gold name colon	PPPPTMPP
golipop name 	PNVPLPPP
golipop part 	PPLPTPPP
golive name 	PRKPPSPP
golivegarden name 	PNPPSPPP
gomelette name 	XPMQKTLO
gomelette name comma	RRJPRPPP
gomelette name line	PSOPOPPP
gomelette name madewith	PLOPSRPP
gomelette name with	OOKPVQPP
gomelette part 	PTKPQPPP
gomurice name with	PTLPPPPP
gomurice part 	PPLPUPSM
gone name 	ONQPWOLP
gonigiri name 	SVMNKQOP
gonigiri name with	PLUPPPPP
gonion name 	KSMPVPPO
goolong name 	QMTPQNOP
gorange name 	UQMOQONP
gorange name comma	TQOPLPNS
goreo name 	RMQOOPTP
gover name 	OMNPUPPP
goyakodon part 	PNUPMPPP
goyster name with	PJVPPPPP
gpack name 	TPSPMPMP
gpack part 	PPTPLPMS
gpadang name 	QNXPKOOP
gpadang part comma	PKUPPPPP
gpakora name 	NSOPMOTP
gpakora name comma	PPSPMPPP
gpancake name 	RRNQKRQP
gpancake name colon	RRLPPORP
gpancake name comma	UTLPLNQP
gpancake name with	PYIPNPPP
gpancake part 	PLSPPQOP
gpanera name 	LOTPVMNP
gpanera part 	POJPWPPP
gpanera part and	OMVPOPPP
gpanettone name with	PUKPPPPP
gpani name with	PLUPPPPP
gpanini name 	NQUPLPPP
gpanini name with	PKUPPPPP
gpanini part 	PMVPNPPP
gpanzanella name 	KPUPOORP
gpanzanella part 	PPLPTPRN
gpapad name 	RSNPMORP
gpapajohn name 	LORPSPPP
gpapaya name 	NUMPPNRP
gparatha name 	SRMPMMTP
gparatha name with	OVLPNRPP
gparfait name 	RNUPMPOP
gparfait name with	PKVPPPPP
gparfait part 	PNVPMPPP
gparmesan name 	RROPNTJP
gparmesan name with	LTLPPTPP
gparotta name 	PTQPKMSP
gpasta name 	RPOOOOSN
gpasta name and	PUPPKQOP
gpasta name comma	NUPPMROP
gpasta part 	SOPQLPSO
gpasta part and	PLTPPPPP
gpaste name 	OULPPPPP
gpastrami name and	PKOPVPPP
gpastrami name on	OMNPWPPP
gpastry name comma	NNNPXNPP
gpasty part 	TPRPKPPP
gpatty name 	RVKPMQPP
gpatty name and	MUNPPQPP
gpatty name with	OVMPMPPP
gpav name 	UWMPHOQP
gpav name comma	OJVPPROP
gpav name with	QKUPOPPP
gpav part in	KMSPPVPP
gpav part with	PKVPPPPP
gpea name 	PQMOTPNP
gpea name and	NTMPQROP
gpea name colon	PPOPSPMS
gpea name comma	MQNPSPNR
gpeach name 	TKMOUQOP
gpeach name and	SPOPMPPP
gpeach name comma	WPQPMLOP
gpeach name in	ONWPLPPP
gpeach name with	RTLPPPPP
gpeanut name 	VKMNSOPQ
gpeanut part 	KPRPSPPP
gpear name 	SRNOPQNO
gpear name comma	SRRPLOPP
gpear name with	PSLPPRPP
gpecan name 	VJOPVNNP
gpenfold name 	MNPPWPOP
gpenne name in	RTMPNPPP
gpepero name 	POWPJPPP
gpepper name 	NPHPYRPP
gpepper name comma	PPLPTOQO
gpepper name with	PMSPQPPP
gpepper part and	NPXPKPPP
gpepperoni name comma	NMQPTPPP
gpepsi name 	NNNPUPRP
gpersimmon name 	TPPPNSLP
gpesto name 	PONPTPKU
gpho name 	\\MLPOONP
gpho name and	USOPMLPP
gpho name with	PJWPOPPP
gpickle name 	PVMPNPOP
gpickle name and	QSOPMPPP
gpickle name on	PKOPVPPP
gpie name 	MQMOPPWO
gpie name and	NPOPSPPP
gpie name comma	QMNPUORO
gpie name in	VPJPPPPP
gpie name with	OWMPOQOP
gpie part 	NNRNTPNR
gpie part and	VOTPMKPP
gpie part comma	RVJPPOPO
gpierogi part 	UPMPNPPP
gpig name in	NPOPTPPP
gpilgrim name 	PNLPWPPP
gpinkberry name 	JPSPRORP
gpistachio name in	KPWPOPPP
gpistachio part 	VPOPOOMP
gpita name 	QUPPKSMP
gpita part 	POUPLPQO
gpithla name 	PUPPKPPP
gpizza name 	SKPSNOQO
gpizza name and	LQPPSRPP
gpizza name comma	ONMPYNPO
gpizza name stop	SMSPONRO
gpizza name with	MKTPUPPP
gpizza part 	OPWOLPOP
gpizza part and	SORPMPPP
gpizza part on	OPVPONOP
gpizzaexpress name 	PMPPTPPP
gplain name 	OKNPYPPP
gplate name with	NKWPOQPP
gplate part 	NNMRTPRN
gplatter name with	PKUPPPPP
gplayabowl name 	LOPPUPPP
gploughman name with	PHXPPPPP
gplum name comma	UOOPOPOP
gpng name 	PKXPNPPP
gpng part 	OOVPPMPP
gpocket name 	SMSPPRKP
gpocket name comma	PMPPTPPP
gpodi name 	PSOPNPPP
gpoha name 	QTMQMNRP
gpok name 	PNUPMQPP
gpoke name 	LNNPXPPP
gpoke part and	PTLPPPPP
gpoke part comma	PIWPOQPP
gpolenta name with	NTOPPPPP
gpop name 	RPSPKQPO
gpopcorn name 	QNUOLPQO
gpopcorn name comma	LPQPSPQP
gpopcorn name with	PRLPSPPP
gpopcorn part 	KPPPUPPP
gpork name 	PMKPXPPP
gpork name and	PGOP[PPP
gpork name comma	OSMPRPPP
gpork name with	QNKPWOPP
gpork part 	PSMPPTMP
gpot part with	PUKPPPPP
gpotage name 	PJOPWPPP
gpotato name 	QVHPSNPP
gpotato name and	OMMRTROP
gpotato name comma	NQMOVPOP
gpotato name in	WPLPPMPP
gpotato name line	PVOPLPPP
gpotato name madewith	PMOPTPPP
gpotato name with	QVHORPPP
gpotato part 	MPRSOPPP
gpotato part and	NNVPNPPP
gpotato part comma	LPVPMRPP
gpotpy name 	SPQPNPNP
gpotpy name with	UOQPPKPP
gpotpy part 	KPOPVPPP
gpoutine part 	PNWPKPPP
gpozole name with	OMUPPPPP
gprata name 	SQRPKPPP
gpret name 	ONNPVPPP
gpretzel name comma	LNKPZSOP
gpretzel name with	PUOPMPPP
gprince name 	MMNPYPPP
gpringle name 	NOTPJPUP
gpro part 	XNOOPPMP
gprosciutto name 	PVMPNPPP
gprosecco name 	YNMOOMQO
gprotein name 	NKVPVOMP
gpudding name 	PNSPNSOP
gpudding name comma	OPQPNMTO
gpudding name madewith	PMSPQPPP
gpudding name with	OTLPRPPP
gpudding part comma	NJYPOPPP
gpudding part in	PLUPPPPP
gpuff name 	RQTPINRP
gpuff part 	POMPTPPP
gpukka name 	OOOPUNOP
gpulao name 	OWNPLSMP
gpumpkin name 	NQMPSQPP
gpupusa name with	LUOPPPPP
gpuree name 	PUOPLPPP
gpuri name 	NVQOJORP
gqingtuan name 	PNVPLNSP
gqingtuan part 	QPKPWPOP
gquaker name 	PNNPUPPP
gquesabirria name with	LUOPPPPP
gquesadilla name comma	UPJPPPPP
gquesadilla name with	PKVPOQOP
gquesadilla part 	PONPTPPP
gquesadilla part comma	PRNPPPOR
gquesadilla part in	NORPPRPP
gquest name 	PLOPVPPP
gquich name 	SSLPNNRP
gquich name with	PVKPPPPP
gquinoa name with	QQNONTOO
graita name 	QUNPKTLR
gramen name 	ROSRKNPP
gramen name and	TQOPLPPP
gramen name in	VOOPPMPP
gramen part and	UOOPPLPP
gramen part with	OUJPPRPP
gramyeon name with	PVJPPQPP
graspberry name 	NMMPXRNP
gratatouille name 	QRTPIPPP
gravioli part and	PPSPNPPP
graw name 	NJNO\`OMO
graw name colon	NOGP\\PPP
graw name comma	OPLPUPPP
gready name 	KPNPXPPP
grebus part 	ROLPTOPP
gred name 	LNOPWPPP
greese name 	QNQPWOJP
grefresher name 	POTPLPQP
grendang name comma	PLTPPPPP
greuben name with	KNTPPTPP
greuben part 	POWPJPPP
grhubarb name 	PUPPKPPP
grhubarb part 	LOPPVPPP
grib name with	PVLPOPPP
grice name 	WVLPIMNT
grice name and	QVNPLQOP
grice name colon	PNSPONSO
grice name comma	NUMOQONR
grice name in	XOLPOPPO
grice name line	WPNPNMQO
grice name madewith	RMPPQPPP
grice name stop	QLUPOPPP
grice name with	NOLOYPOO
grice part 	SLRPPORN
grice part and	MJ[POPPP
grice part with	NNVPNQPP
gricotta name with	NTMPPPPP
gring name 	OVPPJOPQ
grisotto name 	TOQOKRPP
gritz name 	PPPPMUOP
groasted name 	OMNPUQPP
groasted name with	PTJPRPPP
grobinson name 	OOLPWPPP
grojak name 	QOTPKPRP
groll name 	TPOSHPSO
groll name and	MYNOLROP
groll name colon	QNUONNQO
groll name line	OUMPORNP
groll name with	OMYPMPPP
groll part 	QLROTOLR
groll part in	VNRPOKOP
groll part line	PNRPPQPP
grooibo name 	PMPPTPPP
groot name 	PJOPXPPP
grose name 	TKNPSQNP
groti name 	PWLPKPQP
groti name and	NSPPOQPP
groti name with	PSMPRPPP
groyale name comma	MNYPLPPP
gruffle name 	PMOPTPPP
grum name and	PHOPYPPP
grxbar name 	PMUPNPPP
grxbar part 	PPJPVPPP
gryvita name 	OWKPNPPP
gryvita name with	PVLPOPPP
gsabzi name 	PTRPJSKR
gsagu name 	VROPNPLP
gsainsbury name 	ONNPTPPP
gsalad name 	SLTQNSLO
gsalad name and	RSKTLQPP
gsalad name colon	ONVPNSNO
gsalad name line	TNPPOPSM
gsalad name madewith	NLPPWPPP
gsalad name on	LPMPVPPP
gsalad name stop	UNQPNPLR
gsalad name with	RD[PQOOP
gsalad part 	NGWSPOOR
gsalad part and	PORPOPPP
gsalad part comma	OI[ONQNQ
gsalad part line	PJWPOPPP
gsalad part stop	PSMPPQLS
gsalada name with	PRNPPPPP
gsalady name 	NMOPVPPP
gsalami name 	PWNPKPPP
gsalat name 	KPSPOOUP
gsalmon name 	RPMOUQNO
gsalmon name comma	QRJPTPPP
gsalmon name with	RVIPOPPP
gsalt name 	MIMP_OOP
gsaltine name 	VNNPMNSP
gsamanco part 	VPLPPPOP
gsambar name 	PUMPNQPP
gsamgyetang name 	SORPKPQP
gsamgyetang part 	PPMPVNOO
gsamosa name 	RQRPJORP
gsamyang name 	PONPVPMP
gsandwich name 	[PQPGPNN
gsandwich name and	PTLOQQOO
gsandwich name colon	PLXPMPPP
gsandwich name in	WPNOMPOO
gsandwich name madewith	QKVOOQOO
gsandwich name on	OLRPVOPP
gsandwich name with	KCbOPRNO
gsandwich part 	SMNPTNPP
gsandwich part and	LSRPOQPP
gsandwich part colon	PKUPPPQO
gsandwich part comma	QNTONRNP
gsandwich part line	POSPNQPP
gsandwich part on	PKZPLOPP
gsandwich part with	LOUPPPPP
gsardine name in	PNXPKPPP
gsardine name on	OMOPUPPP
gsauce name 	ORKQRRMR
gsauce name colon	PRLPRNRO
gsauce name comma	OMJO[POP
gsauce name stop	KSOPSPPP
gsauerkraut name 	PSOQJQQP
gsausage name 	NPLQTOQQ
gsausage name comma	LVOPOPQP
gsausage name in	NSLPTPOP
gsausage name with	NRPPOQPP
gsausage part 	NNNPVPPP
gsayur name 	NMOPVPPP
gscallion name 	NOOPUPPP
gscallop name 	RPQPMPPP
gscampi name and	PNPPSPPP
gscampi part 	POVPLPPP
gscone name 	XTKOLOOO
gseafood name 	LNPPVPPP
gseasoning name 	NRMPRSNP
gseasoning name comma	OOMPUPPP
gseed name 	SOMPRPPP
gseed name colon	MOUPOPPP
gsencha name 	UOMPPPPP
gserve name with	PULPPPPP
gsesame name 	PJOPWPPP
gset name 	LJWPTTLP
gset name with	PJVPPPPP
gset part 	NMZPLPPP
gset part and	PKVPPPPP
gset part comma	OJXPOPPP
gseveneleven name 	PKOPVPPP
gshabu part line	PLTPPPPP
gshake name 	TKZOHRLQ
gshake name colon	ONNPTROP
gshake name with	OB\`PPROP
gshake part 	SHTPROPO
gshake part comma	PHWPORPP
gshake part line	PIWPPPPP
gshandy name 	OOUPMPRO
gshandy name comma	TPPPPMOP
gshaomai name 	UKQPPPPP
gshape name 	OPSPLPRP
gshawarma name 	TLNQTPMP
gsheera part 	POUPLPPP
gshiro name 	LVOPOPPP
gshish name with	PUNPMPPP
gshokupan name 	RPPPOKUP
gshortbread name 	LRRPNSOP
gshot name 	TPOPNPPP
gshrikhand name 	TPMPOSMP
gshrimp name 	QKNOXOQP
gshrimp name comma	SVLPMQMP
gshrimp name with	PTLPQPPP
gsiakap name 	NPOPUOMR
gsiam name 	XNOONNNP
gsiumai name 	TUNPJPOP
gsize name 	POPPVLOP
gsizzle name comma	PLTPPQPP
gskewer name 	SUMOMOPP
gskewer part comma	OPPPPOKW
gskyr name 	UROPKNRP
gslice name 	SSMPNRNP
gslice part 	NOXPKPPP
gsliced name 	PNPPRPPP
gslider name 	PPVPMPNP
gslow name 	MNMPXPPP
gsmith name 	PNOPSPPP
gsmoothy name 	UORPHRPP
gsmoothy name and	UMNPPPPP
gsmoothy name colon	POQPNUNO
gsmoothy name line	PKVPPPPP
gsmoothy name with	O?bPROPP
gsmoothy part 	QITOTQOP
gsmoothy part and	QD]POPPP
gsmoothy part comma	OF\\POROO
gsmoothy part line	PHXPPPPP
gsmore part 	PPVPJPPP
gsnap name 	PMSPPTLP
gsnapper name 	OWOPKPPP
gsnapple name 	RKOPVOPP
gsoba name 	NSRPLQQP
gsoba part 	NSQPNROP
gsoi part 	POJPWPPP
gsomen name with	PVKPPPPP
gsoreen name 	OOOPWPLP
gsotteok name 	RORPMPPP
gsoup name 	VTPRESNN
gsoup name and	USLOMQOO
gsoup name colon	QKVOORNO
gsoup name comma	PWLPMQPO
gsoup name madewith	LNWPOPPP
gsoup name with	NMWOMROO
gsour name with	PJVPPPPP
gsourdough name with	STKPOQPP
gsoy name 	PKOPVPPP
gspaghetti name 	QQSOLNRP
gspaghetti name with	OUNPNPPP
gspinach name 	NQLOVROP
gspinach name and	QJOPWPPP
gspinach name comma	USLPMPPP
gsplit part 	PNTPMQLS
gsponge name 	VPPPNNOP
gspritzer name 	POUPLPPP
gsquare name 	TPNPNPPP
gsquash name 	TPKPOQQP
gsquash name with	PVKPOPPP
gsqueak name 	MOVPOPPP
gsquid name with	PUKPPPPP
gstar name 	NOOPWMPP
gsteak name with	PVKPOPPP
gsteak part 	MSPPSPMP
gsteamboat part 	LPRPSPPP
gsteamed name 	QJNPYPOP
gstew part and	ONUPNPPP
gstick name 	UPNPORMP
gstirfry name 	ONLPVRPO
gstirfry name with	PJYPNPPP
gstirfry part line	PIVPPPPP
gstore name 	OGPP[PPP
gstrawberry name 	RMLOUQQO
gstrawberry name comma	UQOPMOOP
gstrawberry name with	STNPONOP
gstroganoff name 	LPQSOORP
gstroopwafel name 	LYPPKPPP
gstuffing name 	OPNPTPPP
gstuffing name comma	ORJPTPQP
gsuancaiyu part 	PONPSPPP
gsub name 	UMQPLOTP
gsub part 	NMTQPPPP
gsubstitute name comma	OOLPVPPP
gsubway name 	NNRPWNLP
gsugar name 	NOJOZPOP
gsugar name comma	RMMPUPPP
gsukiyaki name with	OYIPPPPP
gsukiyaki part 	ONVPMMSP
gsultana name 	PVOPKPPP
gsum part comma	PLTPPPPP
gsunbite name 	MTSPLPPP
gsunbite part 	NPLPVPPP
gsundae name 	MSUPKPPP
gsundae name with	PMTPPPPP
gsunny name 	MPNPWPPP
gsunomono part 	PPTPLPPP
gsupper part and	PPSPMPPP
gsushi name 	UOMOTLPP
gsushi name with	UNJPTPPP
gsuya name 	PVNPLPPP
gsweet name 	PMSPTNOP
gsweet name and	ONOPUPPP
gswiss name on	MLRPVOPP
gswordfish name with	PULPOPPP
gt name 	OOPPWKPP
gtabbouleh name 	RPSPKPPP
gtaco name 	QNNOTMSP
gtaco name with	OG]POOPP
gtaco part and	OQQPNRPP
gtacobell name 	MOPPTPPP
gtah name 	LOVPPPPP
gtahini name 	PUMPOOPP
gtahini name comma	KPQPTPPP
gtaiyaki name 	POUPKPPP
gtaiyaki name with	NNTPPPPP
gtam name 	PNUPKQQP
gtamagoyaki name 	ORRPMSNP
gtanghulu name 	PKXPMOQP
gtangyuan name 	PMUPNMSP
gtanqueray name 	KPPOWPOP
gtapsilog part 	PPJPVPPP
gtaro name 	OKOPWPPP
gtaro name and	PLOPUPPP
gtartare name 	OVOPLPPP
gtea name 	QKUTLRNO
gtea name and	TSMPNMQP
gtea name colon	OMVPOPNP
gtea name comma	QMNOUPOO
gtea name line	TRNONPOO
gtea name madewith	PNVPMPPP
gtea part 	PMOUQNOQ
gtea part and	POSPOPPP
gtea part comma	NJWPOQQP
gteddy name 	PMSPMPTP
gteh name 	OTMPPQOP
gteishoku name 	PMWPMPPP
gteishoku name with	PJVPPPPP
gteishoku part and	ONTPOPPP
gtelur name 	KTNPTPOP
gtempeh name 	RTLPNPPP
gtempura part 	OPYPIPPP
gtender name 	NSOPOMTP
gtender name comma	PRLPSPPP
gtesco name 	ONOPUPPP
gthai name 	TLQPOPRM
gthali name 	ONUPMSNP
gthali name with	OE\\PPPPP
gthali part 	OI\\PLQOP
gthalipeeth name with	NUNPOPPP
gthepla name 	QUOPKPPP
gthepla name with	PVKPPPPP
gthigh name comma	KRPRRPPP
gthin name 	PSMPQPPP
gthin name with	PXIPPPPP
gtikka name 	QLNPSOSP
gtinto name 	NNPPUPPP
gtiramisu name 	SMQPOMSP
gtkg name comma	NKUPPRPP
gtlayuda part 	OMWPMPPP
gtng name 	LPUPOPPP
gtng part 	MOYPKPPP
gtoast name 	WZLNGMPP
gtoast name and	UVMPIPPP
gtoast name comma	TOOONPOQ
gtoast name in	XRJPLQOP
gtoast name madewith	PKTPPRPP
gtoast name with	OXJOOQOO
gtoast part and	MKYPOPPP
gtoast part comma	OLUPPPPP
gtoast part on	PMSPPPPP
gtoasted name 	PNOPUPPP
gtoasty name 	SMVPLPOP
gtoasty name with	SJTPPPPP
gtoasty part and	PLTPQPPP
gtoasty part comma	SKUPPMPP
gtoddy part 	QPUPKPPP
gtofu name 	NULPSPOO
gtofu name and	SSNPLPPP
gtofu name madewith	PPKPVPPP
gtofu name with	OUJPRPPP
gtofu part 	RMOPSPPP
gtofu part with	PULPOPPP
gtomato name 	QPHPWQOP
gtomato name and	PKMPYPPP
gtonic name comma	NNQPOTPP
gtonic name with	PIWPPPPP
gtonic part 	MPLPXPPP
gtony part 	PPRPNPPP
gtortellini name 	NPUPMPPP
gtortellini name with	PKNPWPPP
gtortelloni name with	PULPPPPP
gtortilla name with	OWKPOPPP
gtraybake name 	POTPMPPP
gtrifle name 	QPSPMPPP
gtrifle part 	RPYPEPPP
gtrout name comma	OTJPTPPP
gtrout name with	PULPPPPP
gtsukemen name 	PRNONPSP
gtteokbokki name with	TLQPOPPP
gtteokguk name with	PKUPPPPP
gtuna name 	NQMQTOPP
gtuna name and	OJOPXPPP
gtuna name comma	PUMPNPPP
gtuna name in	NOYPKPPP
gtuna name on	OTMPRNPP
gturkey name 	QPKPVPNP
gturkey name and	PKPPUPPP
gturkey name on	OOUPMPPP
gturnover name and	NMPPVPPP
gtwice name 	OLOPWPPP
gtwix name 	NPOPNPUP
gtzatziki name 	QUOPLPPP
gudon name 	VVMPLPLP
gufit name 	MOPPWPNP
gultra name 	LQNPWOPP
gumaibo name 	PMYPKPPP
gunadon name 	QPSPLPPP
guncrustable name 	OOXPJPPP
guni name 	JNOPYPPP
gup part 	PNSPOPPP
guttapam name 	QTOPLPPP
gvada name 	NWKPNNTP
gvanilla name 	PONPTPPP
gveal name 	PKSPRPPP
gvegetable name 	NKPOYOMR
gvegetable name colon	POMPUPPP
gvegetable name comma	KLMP\\OOQ
gvermicelli name 	OIQPWPPP
gvieja name 	PVLPOPPP
gvinegar name 	MLOPYOPP
gvodka name 	SLMOTPPP
gvodka name with	PLUPPPPP
gwafer name 	TLSPOPOP
gwaffle name 	TROPKONS
gwaffle name with	QVHPOSPP
gwagamama name 	OKOPWPPP
gwakame name 	PLOPUPPP
gwalker name 	PNWPKPPP
gwalnut name 	PQMPPOTO
gwasabi name 	PIPPWPPP
gwater name 	TNQOQPMP
gwatermelon name 	UMMPQPRP
gwedge name 	RQQPKROP
gweetabix part comma	PMSPPPPP
gweetbix name 	TTLPMNRP
gwendy name 	POOPWMOP
gwhey name 	MSRPMPRP
gwhey part 	PNLPVPRO
gwhite name 	WOLOSPLP
gwhite name comma	OSMPOTNP
gwholemeal name 	PMOPTPPP
gwine name 	TPMOQNRO
gwine name and	PPOPNUOP
gwine name comma	RPSPKPPP
gwine name with	OOTPOOPP
gwing name 	OPSQMNTP
gwing name and	PVOPLPPP
gwing name with	LSLPUPPP
gwing part 	NSLQRPPP
gwingstop name 	QPRPLLUP
gwrap name 	WOOTIQNO
gwrap name and	SQOPOOPP
gwrap name comma	USPPMLOO
gwrap name in	VPNPONPP
gwrap name with	TGYPOOOP
gwrap part 	OHUPUQMQ
gwrap part comma	NJZPOPPP
gwrap part in	JMUPPTPP
gxian name 	QRKRPPQP
gyakiniku name 	LNPPVPPP
gyakitori name 	PQWPHPPP
gyakitori part 	OQSPLMSP
gyan part 	OPMPUPPP
gyasso name 	PPMPSPPP
gyellow name 	PMPPTPPP
gyellow name comma	LPOPVPPP
gyochi name with	PVLPNPPP
gyogurt name 	OVPPMPMO
gyogurt name and	QXNPJPPP
gyogurt name with	RYFPPQPP
gyogurt part 	TSJPRPNP
gyorkshire name 	MMOPWPPP
gyoufoodz name 	NNMPWPPP
gyoutiao name and	OTPPMPPP
gyoutiao name in	PUKPPPPP
gytf name 	PPUPKPPP
gyukgaejang part 	NPUPNPPP
gyum part 	RPMPQPLU
gyupdduk name 	LRTPLOSP
gyusheng part 	PMTPOPPP
gzapp part 	OPJPWPPP
gzero part 	NQMPSQQP
gzevia part 	WOKOQPPP
gzongzi name 	PKXPNPPP
gzosui name with	PLUPOPPP
g\u4e24\u9938\u996d name 	PLXPLPPP
g\u4e4c\u9f99\u5976\u8336 name 	PPTPOOOP
g\u5143\u6c14\u68ee\u6797 name 	MOWPMPPP
g\u5143\u6c14\u68ee\u6797 part 	OPLPVPRO
g\u5192\u83dc name 	PLUPOPPP
g\u51c9\u76ae part 	OPMPTPPP
g\u5364\u8089\u996d name 	PSNPMMUP
g\u53c9\u70e7 name 	LMPPWPPP
g\u53c9\u70e7\u996d name 	OPUPPLOP
g\u53c9\u70e7\u996d part 	PSKPRPPP
g\u5496\u54e9\u996d part 	TPKPQPPP
g\u5496\u55b1\u9e21\u8089\u996d name 	VPPLPPMP
g\u5510\u626c\u3052\u5b9a\u98df name 	OPUPPMPP
g\u56db\u5b63\u6625 name 	PPSPNPPP
g\u591a\u8089\u8461\u8404 name 	OPTPMPPP
g\u5927\u80a0\u9762\u7ebf name 	MRMQQOTO
g\u597d\u4e3d\u53cb part 	PPKPUPPP
g\u5c0f\u7c73\u7ca5 name 	PVOPKPPP
g\u5de7\u4e50\u5179 name 	WOPPNPMP
g\u624b\u6293\u997c\u52a0\u86cb name with	PTLPPPPP
g\u6392\u9aa8\u4fbf\u5f53 name 	RLWPMOPP
g\u6c34\u714e\u5305 name 	WPPPPPJP
g\u6d77\u5357\u9e21\u996d name 	UPORMOOP
g\u6da6\u997c name 	LONSRPRP
g\u70e7\u8089 name 	PMNPUPPP
g\u70eb\u9752\u83dc name 	PUPPLPPP
g\u751c\u4e0d\u8fa3 name 	VMPPPPNP
g\u751f\u6930\u62ff\u94c1 part 	PPLTOPRN
g\u756a\u8304\u7092\u86cb name 	QSPPKSMP
g\u76d6\u6d47\u996d part 	WPMPPPMO
g\u7c73\u7c89\u6c64 name 	PVOPKPPP
g\u7c9f\u7c73\u8089\u7c92\u996d name 	VOLPOPPP
g\u7ea2\u7cd6\u9992\u5934 name 	MSPPPSMP
g\u8089\u7fb9\u9762 name 	VPPMNPPP
g\u81ea\u52a9\u9910 name 	PLTPNSOP
g\u81ea\u52a9\u9910 part 	PMWPLPPP
g\u8247\u4ed4\u7ca5 name 	PVPPJPPP
g\u828b\u5706 name 	ONLPVPPP
g\u829d\u9ebb\u6c64\u5706 name 	VNPPMPPP
g\u82b1\u751f\u539a\u7247 name 	PVPPKPPP
g\u8309\u8389\u5976\u767d part 	OPTPMPQO
g\u8360\u83dc name 	PLNPVPPP
g\u841d\u535c\u7cd5\u52a0\u86cb name 	PPPPPVKP
g\u8471\u6cb9\u62cc\u9762 name with	PTLPPPPP
g\u8471\u6cb9\u997c name 	UNOOPNQP
g\u84b8\u86cb name 	PTPPMPPP
g\u86cb\u997c name with	PVKPOPPP
g\u8c2d\u4ed4\u7c73\u7ebf name 	NOWPLPPP
g\u8c2d\u4ed4\u7c73\u7ebf part 	NPWPKPPP
g\u8c46\u6d46 name 	LUPPOOQP
g\u8c5a\u9aa8\u62c9\u9762 name 	XPOMMPPP
g\u8f66\u4ed4\u9762 part 	OPSPNPPP
g\u9178\u5976\u7897 name 	PNVPLPPP
g\u9505\u8d34 name 	NTPPOLTP
g\u9752\u83dc\u8089\u4e1d\u9762 name 	VPPPPPKP
g\u997a\u5b50 part 	ROKPTPPP
g\u9e21\u6392 name 	ONOPOOVP
g\u9e2d\u8840\u7c89\u4e1d\u6c64 name 	LPORTRNP
g\u9ea6\u6ee1\u5206 part 	SPMMSPPP
g\u9ebb\u5a46\u8c46\u8150 name 	PUNPMPPP
g\u9ec4\u7116\u9e21\u7c73\u996d name 	SNVPLPMP
h   #0/00	PPPPVMNP
h   #01	LPPPXLPP
h   #02	MPPPYLOP
h   #03	KPPP[IRP
h   #04	KOOP\`LKP
h   #05	KOMO[TMO
h   #exact	NPPPUJTO
h   #unit	QOOPTJTN
h   #w0	OPOPQOTO
h   #w1	PPPPZJMP
h   #w2	NOOPZMOP
h   a	OPPPZHPP
h 2  #exact	OPPPPTNO
h0 0  #02	UPPPOSJP
h0 0  #exact	TOOOTSHP
h0 0  #unit	POQOOXKO
h0 0  aunit	UOOONTMO
h0 1  #exact	RPPPPQMP
h1 1  #02	RPPPSSIP
h1 1  #unit	OPOPOWON
h1 1  #w0	VPPOPNSK
h1 1 with #w0	OPPPPPLT
h1 3  #02	LPPPUPOP
h2   #02	LPPPPLXP
h2   #03	IPPPPPXP
h2   #unit	JPOPPN^K
h2   #w0	NPOPPOYL
h2   #w1	OPPPONUP
h2   #w2	KPOPPMZP
h2   a	VPPPPIRP
h2 2  #0.02	POOOMOWP
h2 2  #0/00	POPOLPWO
h2 2  #0/000	RPOPPPPP
h2 2  #01	PONOMURO
h2 2  #01size	NOOPNSSP
h2 2  #02	MOOOLQYO
h2 2  #02size	OOOPNPUP
h2 2  #03	NOOOJQZO
h2 2  #04	LPOPLN[P
h2 2  #exact	NOOOMP\\M
h2 2  #unit	ONOOMPXO
h2 2  #w0	POONNPVO
h2 2  #w1	WONOMNSO
h2 2  #w1size	OONPMRUP
h2 2  #w2	QOQOKPWO
h2 2  #w3	MOOOPPVO
h2 2  #w4	JPOPPPXP
h2 2  #x1	OOOPMPVP
h2 2  #x2	OOOONOVO
h2 2  a	UONOOOQO
h2 2  aunit	RONOMQVN
h2 2 and #02	RPPPPNMS
h2 2 and #unit	NPPPPOOU
h2 2 and #w0	NPOPPOLX
h2 2 and aunit	NPPPPQJW
h2 2 colon #exact	OPPPPNWN
h2 2 colon #w0	OOOPPOLX
h2 2 colon a	MPPPOVOP
h2 2 comma #01	POPPOOTO
h2 2 comma #02	OOPPORQP
h2 2 comma #exact	OOPPPK\\K
h2 2 comma #unit	OOOPPMZM
h2 2 comma #w0	NNROQPTM
h2 2 comma #w1	YOOONPMO
h2 2 comma a	VOOPOLPP
h2 2 comma aunit	NOPPPOVO
h2 2 line #unit	PPPPPKWO
h2 2 on a	VPPPPJPP
h2 2 stop #02	XPPPPLNP
h2 2 stop #exact	PPPPPLWO
h2 2 with #0/00	PPPPPPIX
h2 2 with #02	NOPPPVJT
h2 2 with #exact	OPOPPQLV
h2 2 with #unit	PPOPPQLT
h2 2 with #w0	MOOPOTH[
h2 2 with #w1	GQPPORXO
h2 2 with a	OOOONVQO
h2 2 with aunit	ROPPPPJV
h2 3  #w0	OPPPPMVN
h2 3 with #exact	OPPPPOLV
h2 4  #exact	OPPPPOVM
h2 4 madewith #exact	PPPPPPJV
h3 3  #exact	MOOPNQYM
h3 3  #w2	RNMOQTPO
h3 3  aunit	SPPPPSLP
h3 3 and #exact	PPPPPOKW
h3 3 line #exact	PPPPPOKV
h3 3 stop #02	SPPPOLRP
h3 3 with #02	TPPPPNNP
h3 3 with #unit	WPPPPNMO
h4   #w3	UPPPPOLP
h4 4  #0.003	TOPPNPPP
h4 4  #02	RPPPNVJP
h4 4  #03	ZOOONTGO
h4 4  #04	WOTOKPLO
h4 4  #05	VMPNNORN
h4 4  #exact	SPPPOSOM
h4 4  #unit	WOOPORKN
h4 4  #w4	VNNNOTMO
h4 4 with #05	YONOOOON
h4 4 with #exact	PPPPPPE\\
ifalse false name   #0/00	PPTPOSKP
ifalse false name   #01	OPPPO\`BP
ifalse false name   #01size	PPPPPTLP
ifalse false name   #02	SPPPP^AP
ifalse false name   #02size	PPPPPTLP
ifalse false name   #03	PPPPUSHP
ifalse false name   #04	NOOPUQMP
ifalse false name   #exact	PPPPOf>O
ifalse false name   #unit	OOQPOf=O
ifalse false name   #w0	QOMPR[FP
ifalse false name   #w2	TOOOOUJP
ifalse false name   #w3	PPPPUPLP
ifalse false name   aunit	UPOONWHO
ifalse false name and  #02	LPPPOWOP
ifalse false name and  #exact	OPPPPTNP
ifalse false name and  #unit	POPPOTNP
ifalse false name and  #w1	IOPPO[OP
ifalse false name and  #w2	OOOOOYMO
ifalse false name and  aunit	NOPOOXOO
ifalse false name colon  #exact	PPPPPLUP
ifalse false name comma  #02	NOOOOXNO
ifalse false name comma  #03	PPPPOSOP
ifalse false name comma  #exact	NOPPOSPQ
ifalse false name comma  #unit	OOOOO\\JO
ifalse false name comma  #w0	UOOPRMNP
ifalse false name comma  #w2	TMOOOTMO
ifalse false name comma  #w3	ONPPPVOP
ifalse false name comma  asize	NPPPPUNP
ifalse false name comma  aunit	SOOPOSMO
ifalse false name line  #02	JOPPPYOP
ifalse false name line  #exact	OOOOOVOO
ifalse false name line  #unit	OOPPPVNO
ifalse false name stop  #02	LPPPPTQP
ifalse false name stop  #exact	OPPPPUMO
ifalse false name stop  #w2	LPPPPOWO
ifalse false name with  #02	TPPPPMPP
ifalse false name with  #exact	NPPPPUNO
ifalse false name with  #unit	OOOPPUOP
ifalse false name with  #w0	POOPPUOO
ifalse false name with  a	VOOPMPOO
ifalse false name with  aunit	ROOOOUNO
ifalse false part   #01	PPPPPUMP
ifalse false part   #02	OPOPOWLP
ifalse false part   #exact	OPPPO_DO
ifalse false part   #unit	PPOPPZIP
ifalse false part with  a	IPPPOXPP
ifalse true name   #05	UOPOPOOO
ifalse true name   #exact	OPPPTIQS
ifalse true name   #unit	OOQPOMUP
ifalse true name   #w0	OPSOMNTP
ifalse true name   #w2	RRROSJOO
ifalse true name   #w3	MPPPRMUP
ifalse true name   a	QPOPQNSP
ifalse true name colon  #01	OPOPTRLP
ifalse true name colon  #exact	OPPPPWHR
ifalse true name colon  #unit	PPNPP[HP
ifalse true name comma  #0/00	NPOPOOVO
ifalse true name comma  #02	KPPPPOVR
ifalse true name comma  #exact	PPPPPXJP
ifalse true name comma  #unit	VNPPPQLP
ifalse true name comma  #w0	MOQPORNT
ifalse true name comma  #w1	LPOPOTSP
ifalse true name comma  a	OPPPONUP
ifalse true name stop  #01	OPPPUMOP
ifalse true name stop  #exact	PPPPPVKP
ifalse true name with  #01	PPOPPUMP
ifalse true name with  #02	OONPOYLP
ifalse true name with  #exact	OOOPPYKO
ifalse true name with  #unit	OONPPXMO
ifalse true name with  a	QOOPULOP
ifalse true part   #exact	VPOPONPN
ifalse true part   #w0	UPQPQKPO
ifalse true part   #w1	UPPPOKQP
ifalse true part and  a	WPOPPKPP
ifalse true part comma  #unit	OPOPPVON
ifalse true part stop  #exact	PPPPPVKP
ifalse true part with  a	TPPPNOPP
ifalse true undefined   #0,02	MJPPPZPP
ifalse true undefined   #01	MOPPPVOP
ifalse true undefined   #02size	ONPPPVNP
ifalse true undefined   #exact	LNPPPXPO
ifalse true undefined   #unit	MSOOOWNO
ifalse true undefined   #w0	OPPPPWNM
ifalse true undefined   #w0size	NMPPPWPP
ifalse true undefined   #w1	NLPPO[MO
ifalse true undefined   #w1size	NOPPPTPP
ifalse true undefined   #w2	KPOOOXNR
ifalse true undefined   #w2size	NOPPPUOP
ifalse true undefined   a	ONPPOUOO
ifalse true undefined   aunit	OOOOOVOO
ifalse true undefined comma  #w0	NOPPPVPM
ifalse true undefined comma  aunit	NOPPPUOP
ifalse true undefined stop  #01	MPPPPUOO
ifalse true undefined stop  #03	LPPPPTPP
ifalse true undefined stop  #w2	NOPPOVOP
ifalse true undefined stop  a	NPPPPTPP
ifalse true undefined stop  aunit	MOPPPUOP
itrue false name   #02	WPPPPNLP
itrue false name   #w1	TPPPOOOP
itrue false name   a	PPPPPTMP
itrue false name  ^ #01	TPPOSNLP
itrue false name  ^ #02	VPPOPPKP
itrue false name  ^ #03	XPPPROHP
itrue false name  ^ #04	UOOPOPNP
itrue false name  ^ #05	ONOOZPLO
itrue false name  ^ #exact	QPPPOPVL
itrue false name  ^ #unit	WPPPPPJP
itrue false name  ^ #w0	TOOPQPQL
itrue false name  ^ #w1	TPPPQOLP
itrue false name  ^ #w2	ZPPPPOHP
itrue false name  ^ a	KPPPPNXP
itrue false name  ^ aunit	VOPPPOKQ
itrue false name  and #w1	UPPPPPKP
itrue false name  colon #02	PPPPUOMP
itrue false name  comma #w1	WPPPPOKP
itrue false name  stop #02	UOPPPNOP
itrue false name  with #w1	RPPPPPNP
itrue false name colon stop #exact	PPPPPMTP
itrue false name comma  #w1	UOPPPLPP
itrue false name line colon #02	UPPPPLPP
itrue false name line stop #02	UPPPPLPP
itrue false name with ^ aunit	UPPPPNOP
itrue false name with comma aunit	UPPPPMOP
itrue true name   #01	OPPPPD]P
itrue true name   #02	OPPPOE^P
itrue true name   #02size	PPPPOLUP
itrue true name   #05	KPPPQPUP
itrue true name   #exact	SPPPMB_O
itrue true name   #unit	ROPPOD\\O
itrue true name   #w0	SPOPTMNO
itrue true name   #w1	IPPPPPTS
itrue true name   #w2	MOPPPMVP
itrue true name   #w3	TPPPMOQP
itrue true name   aunit	MPPPOOVP
itrue true name  ^ #01	KPPPNMZR
itrue true name  ^ #02	KPPPNNXQ
itrue true name  ^ #03	KPPPOOXQ
itrue true name  ^ #04	MPRPMPUP
itrue true name  ^ #05	UNOOLPTO
itrue true name  ^ #unit	OOOPONVP
itrue true name  ^ #w0	LOOPOOWQ
itrue true name  ^ #w1	EPPPOO^P
itrue true name  ^ #w2	LOPPOOWP
itrue true name  ^ aunit	JPPPPNXQ
itrue true name  and #exact	OPPPNLYN
itrue true name  and #unit	PPPPOLVP
itrue true name  and #w0	MPOPONXP
itrue true name  and aunit	OPPPPKWP
itrue true name  comma #01	PPPPPMSP
itrue true name  comma #01size	PPPPPNSP
itrue true name  comma #02	PPPPNNTP
itrue true name  comma #03	MPPPOOVP
itrue true name  comma #exact	OPPPNJXR
itrue true name  comma #unit	OPPPOKXP
itrue true name  comma #w0	NPOPONUR
itrue true name  line #exact	OPPPOLXO
itrue true name  stop #02	XPPPPPIP
itrue true name  stop #exact	OPPPNMXO
itrue true name  stop #w0	VPOPOPKQ
itrue true name  with #01	SPPPOMRP
itrue true name  with #02	NPPPNKZP
itrue true name  with #03	MPPPOMXP
itrue true name  with #unit	NPPPNKZP
itrue true name  with #w0	LOOPPMUS
itrue true name  with #w2	OPPPOLWP
itrue true name  with a	OPPPUITP
itrue true name colon line #exact	PPPPPNSP
itrue true name colon line #unit	PPPPPLUP
itrue true name colon stop #02	OPPPPMUP
itrue true name colon stop #exact	PPPPPMUP
itrue true name colon stop #unit	PPOPPIXP
itrue true name comma ^ #exact	OPPPOMbD
itrue true name comma ^ #unit	OPPPPNWN
itrue true name comma ^ #w0	NPPPOOYJ
itrue true name comma ^ #w2	MPPPONXO
itrue true name comma comma #unit	OOPPPLUR
itrue true name comma comma #w0	OPOPONUO
itrue true name comma comma aunit	OPPPOMVP
itrue true name comma line #w0	NPPPPNWO
itrue true name comma stop #unit	SPPPPLTO
itrue true name comma with #02	PPPPPMTP
itrue true name comma with #unit	PPPPPMTP
itrue true name comma with #w1	UPPPONNP
itrue true name line stop #02	TPPPPMOP
itrue true name stop ^ #w0	PPPPPPWJ
itrue true part   #exact	OPPPPE^O
itrue true part   #unit	PPPPPNTP
itrue true part  ^ #02	SPPPSPIR
itrue true part  ^ #w0	PPOPQNJY
itrue true part  ^ #w1	YPPPNNLP
itrue true part  ^ aunit	QPPPPPLT
itrue true part  and #w0	PPPPPPLU
itrue true part  with #02	OPPPUNOP
itrue true part comma ^ #exact	OPPPPOJX
itrue true part comma ^ #w0	OPPPPOKX
itrue true part comma with aunit	PPPPPKVP
itrue true part stop ^ #unit	PPPPPOLV
itrue true part stop line #exact	PPPPPMTP
itrue true part stop line #unit	PPPPPLWO
itrue true undefined   #05	KWPPPOPP
itrue true undefined   #exact	YPPPPGPP
itrue true undefined   #unit	WSPPPGPP
itrue true undefined   #w2	NWPPPLOP
itrue true undefined   a	MPPPPSPP
itrue true undefined  ^ #05	JOPPPPPW
itrue true undefined  ^ #exact	XPPPPOKN
itrue true undefined  colon #02	RRPPPLPP
itrue true undefined  colon #03	VNPPPLPP
itrue true undefined  colon #04	WNPPPLPP
itrue true undefined  comma #03	VPPPPLPP
itrue true undefined  comma #unit	TNPPPPMP
itrue true undefined  comma #w0	UPPPPNNP
itrue true undefined  comma #w1	TPPPPLPP
itrue true undefined  comma #w2	XPPPPJNP
itrue true undefined  comma asize	MPPPPTPP
itrue true undefined  stop #01	YOPPPHPP
j0 false #01	JOPPPXPP
j0 false #02	JMPPPZPP
j0 false #03	FSPPPWPP
j0 false #04	IRPPPWPP
j0 false #05	HRPPONPZ
j0 false #exact	TPPPPQMO
j0 false #unit	KLPPP[OO
j0 false #w2	MMPPPROU
j0 false #w5	LLPPPZPO
j0 false a	>OPPPcPP
j0 false aunit	IOPPPYOP
j0 false chatter	LWPPOOPP
j0 false chatter()	VKPPPPPP
j0 false detail	LXNPOPPP
j0 false detail()	HZOPOPPP
j0 false energy	KNOPOIDk
j0 false figure	JWPPPPPP
j0 false food()	7rNOMOOO
j0 false food-)	KUPPQPPP
j0 false food1	KVPPOPPP
j0 false food2	H[OPOPPP
j0 false food3	H\\OPOPPP
j0 false measure	VOPPOMOO
j0 false measure()	MVPPPMPP
j0 false seller	KWPPPOPP
j0 false unknown2	KVPPPPPP
j0 false unknown3	JWPPPPPP
j0 true #01	LOPPPUPP
j0 true #04	TOPPPNPP
j0 true #exact	TPPPPMPP
j0 true a	HOPPPYPP
j0 true detail()	IWPPPPPP
j0 true energy	KOPPOHMc
j0 true figure	SNPPPPPP
j0 true food()	;iOOOOPP
j0 true food1	VJPPPPPP
j0 true food2	LWOPOOPP
j0 true food3	IYPPOOPP
j0 true unknown3	GZPPPPPP
j1 false #0,02	MJPPPZPP
j1 false #0/00	MOPPPUPP
j1 false #03	MRPPPSOP
j1 false #exact	MMPPPVQO
j1 false #unit	NRPOOTOO
j1 false #w0	LUPPPROO
j1 false #w1	MNPPOYOO
j1 false #w2	LQOOOWOO
j1 false a	DQPPP]PP
j1 false asize	JNPPPYOP
j1 false aunit	JPOOO[OO
j1 false chatter	TQOOOOOO
j1 false chatter()	KWPPPOPP
j1 false chatter(-	QVOONNOO
j1 false detail	RVMONOOO
j1 false detail(-	MaJOMNOO
j1 false energy	UNPPPWOG
j1 false food()	[RKNNNOO
j1 false food(-	FdNPMNOO
j1 false food-)	WMPPNOPP
j1 false food2	UQNPNOPP
j1 false food3	UQMPOOPP
j1 false measure	KROONYOO
j1 false measure()	MKPPPYOP
j1 false measure(-	L\\LPOOPP
j1 false milk()	MWPPOOPP
j1 false milk(-	MVPPOOPP
j1 false seller	OTPPOOPP
j1 false seller(-	LUPPPOPP
j1 false unknown3	TPOPOOPP
j1 true #0/00	UNPPPNPP
j1 true #00	VNPPONPP
j1 true #01	WPPPPKOP
j1 true #02	[NPPPIOP
j1 true #03	ZMPPPKOO
j1 true #04	XOOOOMOO
j1 true #05	\`IPOOKOO
j1 true #exact	WOPPPLNP
j1 true #unit	VLPPPRMO
j1 true #w0	YOPPPONL
j1 true #w1	TOPPPOOP
j1 true #w2	VRPPPJNP
j1 true #w3	VPPPPKOP
j1 true #w4	WLPPPMPP
j1 true a	[OPPPGOP
j1 true aunit	YPPPPIOP
j1 true chatter	ZNOOONOO
j1 true detail	WPMOONPO
j1 true detail()	[GPPPPPP
j1 true detail(-	OVNOOOPP
j1 true energy	WOPPPKQO
j1 true figure	ZHPPPOPP
j1 true food()	bILONNOO
j1 true food(-	LYOONNPO
j1 true food-)	VOPPNOPP
j1 true food1	ZMOOONOO
j1 true food2	[MNONOOO
j1 true food3	YMNPONPO
j1 true measure	VPOPOMPO
j1 true measure(-	IWPPPPPP
j1 true unknown1	WNOOONOO
j1 true unknown2	ZMOOOMOO
j1 true unknown3	^FOOOOPO
j2 false #0/00	MOPPPVPP
j2 false #01	LPPPPTPP
j2 false #02	KTPPPSNP
j2 false #03	LQPPPTPP
j2 false #unit	OVPPPLPP
j2 false #w0	KPPPPVPP
j2 false chatter()	MUPPPNPP
j2 false detail(-	SUKPOOPP
j2 false figure	LVPPPOPP
j2 false food()	RYJOOOPP
j2 false food(-	VUJPONPP
j2 false food1	NSPPPOPP
j2 false food3	NRRPOOPP
j2 false measure	IQPPOZOO
j2 false measure()	NKPPPXPP
j2 false seller	LVPPPOPP
j2 false unknown3	KWPPPOPP
j2 true #0.02	VLPPPOPP
j2 true #01	VNPPPNOP
j2 true #w0	PMPPPVPM
j2 true #w2	TMPPPSNO
j2 true #w2size	MOPPPUOP
j2 true a	YOPPPIPP
j2 true chatter	XMOOONOO
j2 true chatter(-	TNPPPOPP
j2 true detail	TPOPOOPP
j2 true detail()	WKPPPOPP
j2 true detail(-	UPNPOOPP
j2 true food()	[NJOOOPP
j2 true food(-	YPMONNOO
j2 true food-)	WKPPOPPP
j2 true food--	RPPPNPPP
j2 true food2	\\HOPOOPP
j2 true food3	VMOPPOPP
j2 true seller	SNPPPOPP
j2 true unknown1	XLPPONPP
j2 true unknown2	YKOPONPP
j2 true unknown3	WKPPPOPP
j3 false #02	LSPPPRPP
j3 false a	HPPPPXPP
j3 false aunit	LPPPPTPP
j3 false chatter	LUPPPPPP
j3 false chatter(-	MTPPPOPP
j3 false detail(-	MUOPPOPP
j3 false food()	LYNPOOPP
j3 false food(-	F\`NPONPP
j3 false food1	IXPPPPPP
j3 false food2	GYPPPPPP
j3 false food3	LUPPPPPP
j3 false measure	LTPPPPPP
j3 false seller	JWPPPOPP
j3 false unknown3	IYPPPOPP
j3 true #01	NOPPPTPP
j3 true #02	KQPPPUPP
j3 true #exact	LPPPPWNP
j3 true #unit	NNPPPVOP
j3 true #w0	MOPPPVOP
j3 true #w1	OOPPOUOP
j3 true #w2	LMPPP[NP
j3 true a	MOPPPUPP
j3 true chatter(-	VLPPOOPP
j3 true detail	UONPOOPP
j3 true detail(-	JXNPPPPP
j3 true energy	PPPPPVPJ
j3 true measure()	OVPPPLPP
j3 true seller	UKPPPPPP
j3 true unknown2	ZIOPPOPP
k#02 egg	PLOPUPPP
k^ alcohol	RQNQOOPP
k^ bread	QWMONNPP
k^ cafe	RUOONNOO
k^ cereal	M]KONNOO
k^ cheese	PSOPOOPP
k^ cured	OWMPOOPP
k^ dish	P\\LOMMOO
k^ drink	TSMOOOPP
k^ egg	M\\KOONPO
k^ fish	M[MOONOO
k^ fruit	OXNOOOPO
k^ meat	QZKONNOO
k^ milk	SSLPOOPP
k^ nut	STMPOOPP
k^ sandwich	O[MOMNPO
k^ sauce	UPOPOOPP
k^ shake	L]NONNOO
k^ snack	PYMONNOO
k^ soup	M[MOONPO
k^ spice	VLOPPPPP
k^ sugar	WLOPPPPP
k^ sweet	RZNOMNOO
k^ vegetable	UTMONNOO
k^ yogurt	LYMPPOPP
kaffogato cafe	NKWPOPPP
kaffogato sweet	OMUPPPPP
kaioli fruit	PSMPPPPP
kakuri bread	PTOPMPPP
kalphonso fruit	PNOPTPPP
kamericano milk	OTLQPPPP
kamericano sugar	OSLROPPP
kamti dish	PUPPLPPP
kantipasti cured	PMWPLPPP
kappam dish	PUNPMPPP
kapple cheese	PUNPMPPP
kapple nut	OVMPOPPP
kapple spice	NMOPWPPP
kapple sweet	RWMPKPPP
kapricot sugar	PNOPSPPP
kasparagus potato	PTOPMPPP
kavocado egg	PWLPNPPP
kavocado grain	PLPPUPPP
kavocado spice	PXMPLPPP
kayam grain	PMUPNPPP
kbacon cheese	PPMPTPPP
kbacon egg	PTKPRPPP
kbacon sandwich	PMOPUPPP
kbacon sugar	PUPPKPPP
kbacon vegetable	OPNPTPPP
kbagel egg	PNSPPPPP
kbagel fat	OWLPNPPP
kbagel fish	RTMNOPPP
kbagel fruit	TSJPOPPP
kbagel sauce	TTNPKPPP
kbaguette dish	POUPLPPP
kbakar bread	PPTPLPPP
kbanana bread	PJPPVPPP
kbanana cereal	ONLPWPPP
kbanana fruit	PUMPNPPP
kbanana nut	RWLPKPPP
kbanana snack	PTOPMPPP
kbanana sugar	RUNNMPPP
kbanana sweet	RNLPUPPP
kbao milk	PUKPPPPP
kbar grain	PMPPTPPP
kbar nut	PNTPNPPP
kbar sugar	TMLOSPPP
kbar sweet	NJYPPPPP
kbar yogurt	PLSPQPPP
kbarebell sweet	PPVPKPPP
kbarra dish	PWOPJPPP
kbasil vegetable	PSNPOPPP
kbath sauce	PVMPMPPP
kbath snack	PTLPPPPP
kbean bean	VLPPNPPP
kbean dish	ONNPVPPP
kbean sauce	PTRPKPPP
kbean soup	PUOPLPPP
kbeef dish	OPLPVPPP
kbeef grain	PQLPSPPP
kbeef meat	PNQPQPPP
kbeef potato	PQKPTPPP
kbeef sauce	PIOPXPPP
kbeef soup	PLNPWPPP
kbeef vegetable	PJMPZPPP
kbeet vegetable	PLOPTPPP
kbeignet sugar	ULQPMPPP
kbenny fish	PLTPPPPP
kbento dish	RJWPMPPP
kbento grain	PKWPNPPP
kberocca fruit	POVPKPPP
kberry cafe	PTPPLPPP
kberry fruit	PJUPRPPP
kbhaat drink	PULPOPPP
kbhaat vegetable	PTLPPPPP
kbhaji bread	OKXPNPPP
kbhaji fat	NUOPNPPP
kbhurji bread	PWJPPPPP
kbhurji egg	PLTPPPPP
kbhurji vegetable	PLVPOPPP
kbibimbap egg	OMPUPPPP
kbibimbap sauce	PMVPMPPP
kbibimbap vegetable	PUKPPPPP
kbing milk	PULPPPPP
kbing sugar	PPLPTPPP
kbing vegetable	PLVPNPPP
kbircher yogurt	PMTPPPPP
kbiryani dish	PPXPHPPP
kbiryani sauce	N[HQNPPP
kbiscuit cured	PRLPRPPP
kbite cured	PMUPNPPP
kbite sweet	PTQPKPPP
kblini snack	PVOPLPPP
kblizzard sweet	PPVPJPPP
kblt cured	PJVPPPPP
kblueberry nut	PULPPPPP
kboard cheese	PLWPMPPP
kbokkeum grain	PUMPNPPP
kbol grain	OLUPPPPP
kbone meat	ONMPWPPP
kborscht meat	PPTPLPPP
kbournvita milk	PJVPPPPP
kbowl bean	PI[PMPPP
kbowl bread	NOMVPPPP
kbowl cafe	PWKPPPPP
kbowl cereal	OKXPOPPP
kbowl cheese	PIUQRPPP
kbowl dish	SNVPKPPP
kbowl drink	PUKPPPPP
kbowl egg	PKTPQPPP
kbowl fat	PLTPPPPP
kbowl fish	OMTPPPPP
kbowl fruit	OKVPPPPP
kbowl grain	MEZSRPPP
kbowl meat	PIUPRPPP
kbowl nut	OG\\POPPP
kbowl sauce	PITQRPPP
kbowl soup	PPWPJPPP
kbowl vegetable	NG_PMPPP
kbread bread	OVRPJPPP
kbread egg	PLTPPPPP
kbread nut	OSOPOPPP
kbreast grain	PWNPLPPP
kbrew sauce	PSKPRPPP
kbroccoli grain	NTJRQPPP
kbroccoli sauce	PWOPJPPP
kbrowny sweet	PYKPLPPP
kbruschetta vegetable	PNVPMPPP
kbry fruit	PONPTPPP
kbuchu vegetable	PUPPKPPP
kbun fat	OTLPRPPP
kbungeoppang sweet	OOUPMPPP
kburger bean	PMSRNPPP
kburger bread	MNSSOPPP
kburger meat	TJSQOPPP
kburger sweet	VMMPPPPP
kburrata vegetable	PVNPLPPP
kburrito bean	OMRPRPPP
kburrito grain	PKTPQPPP
kburrito meat	PMXPKPPP
kburrito potato	MOSSNPPP
kburrito sauce	RJURMPPP
kburrito snack	PVKOPPPP
kbutter bread	MKQPWPPP
kbutter cafe	OWOPLPPP
kbutter egg	PWNPKPPP
kbutter fish	PONPSPPP
kbutter fruit	PSLPQPPP
kbutter meat	POLPUPPP
kbutter nut	OKMPYPPP
kbutter snack	RLOPUPPP
kbutter spice	OVOPLPPP
kbutter sweet	RKNPUPPP
kcabbage meat	POLPUPPP
kcaesar vegetable	PJPPVPPP
kcake cafe	PNNPTPPP
kcake meat	PWJPPPPP
kcake nut	SWLNMPPP
kcake potato	PLUPOPPP
kcake sandwich	VOOPLPPP
kcake sugar	PKTOSPPP
kcamembert bread	PTNPNPPP
kcappuccino milk	RNTPLPPP
kcappuccino sweet	RQOPOPPP
kcaramel nut	POLPUPPP
kcaramel sweet	PNMPVPPP
kcarne grain	PQMPSPPP
kcarrot drink	PNOPSPPP
kcarrot potato	PTOPMPPP
kcarrot vegetable	QOLOVOOO
kcart sandwich	PPWPIPPP
kcashew dish	PLPPTPPP
kcatfish vegetable	PUOPLPPP
kcelery nut	PVNPMPPP
kcereal milk	PVKQNPPP
kcevich fish	POVPKPPP
kcha cafe	PTQPLPPP
kcha meat	PPIPWPPP
kcha vegetable	QLUPOPPP
kchai cafe	PLUPPPPP
kchai milk	PMVPNPPP
kchai sauce	PLVPNPPP
kchai sugar	OTKPRPPP
kchapati dish	OVNPMPPP
kchapati vegetable	OWMPMPPP
kchawal dish	PNUPNPPP
kchawal grain	PIWPPPPP
kcheddar cafe	PTPPLPPP
kcheerio milk	PWLPOPPP
kcheese bread	QJROUOOP
kcheese cafe	RUOPKPPP
kcheese cheese	PJZPNPPP
kcheese cured	PWHPQPPP
kcheese dish	RJLQWPPP
kcheese fat	POMPUPPP
kcheese fruit	QSLPQPPP
kcheese meat	OQLPTPPP
kcheese sandwich	OKUPRPPP
kcheese sauce	QLNOVPPP
kcheese spice	PWNPLPPP
kcheese sweet	KJWPTPPP
kcheese vegetable	QNOPRPPP
kcheeseburger potato	NXKQOPPP
kcheeseburger vegetable	OMSSPPPP
kcheesecake fruit	NUMPPPPP
kcheesecake sweet	NLTPSPPP
kchef dish	PMNPUPPP
kchicken cured	PIOPXPPP
kchicken dish	PUIOTOOO
kchicken grain	NUKPRPPP
kchicken meat	QJOPWPPP
kchicken nut	PJRPTPPP
kchicken sauce	RJPPUPPP
kchicken soup	PMOPUPPP
kchicken vegetable	PQMPSPPP
kchickpea dish	PNOPSPPP
kchikuzenni grain	PTOPMPNR
kchilaquile egg	PVJPPPPP
kchili bean	PMUPOPPP
kchili bread	OWMPMPPP
kchili grain	OQLQSPPP
kchinese dish	PMSPQPPP
kchip fruit	PWLPNPPP
kchip nut	PMMPWPPP
kchip sauce	OVOPMPPP
kchip spice	PNUPMPPP
kchip sweet	PNMPUPPP
kchip vegetable	PWJPPPPP
kchirashi dish	SPTPIPPP
kchirashi fish	PNWPKPPP
kchocolate fruit	QPMPRPPP
kchocolate milk	QLOPTPPP
kchocolate nut	TKJPWPPP
kchocolate sauce	LPORTPPP
kchocolate sweet	PLPRTOOO
kchoi grain	PVNPLPPP
kchop potato	OWLPOPPP
kchop vegetable	PVKPOPPP
kchow vegetable	PMSPPPPP
kchutney cafe	OXOPJPPP
kcider fruit	OOTPNPPP
kclam spice	POLPVPPP
kcob egg	PVNPMPPP
kcocktail alcohol	MNYOMPPP
kcocoa sweet	PUJPRPPP
kcoconut dish	PLOPUPPP
kcod bean	OQLPTPPP
kcoffee bread	PUPPKPPP
kcoffee cafe	OIRPWPPP
kcoffee dish	TNPPNPPP
kcoffee fruit	PUNPNPPP
kcoffee sauce	OXLPMPPP
kcoffee shake	PSRPLPPP
kcoffee sweet	SPRPLPPP
kcollagen fruit	PPUPKPPP
kcombo potato	OLTPSPPP
kcooked grain	PJPPVPPP
kcooky milk	QUMPNPPP
kcorn bread	ULOPQPPP
kcorn cafe	PUPPKPPP
kcorner sweet	PPMPSPPP
kcornflake milk	PYKPMPPP
kcorona fruit	PWLPNPPP
kcortado sweet	MTPPPPPP
kcosta cafe	PJPPVPPP
kcouscous vegetable	PXJPNPPP
kcrab bread	PNMPUPPP
kcracker cafe	OVLPOPPP
kcracker cheese	PZKPKPPP
kcream cafe	PIQPVPPP
kcream cheese	PNOPTPPP
kcream fruit	MWOPMPPP
kcream sweet	PVNPLPPP
kcream vegetable	PJPPVPPP
kcrepe sauce	POUOMPPP
kcrepe sweet	PPUPKPPP
kcrisp drink	PUKPPPPP
kcrisp sweet	PUPPKPPP
kcrispbread sauce	PSMPPPPP
kcroissant cafe	NXNPLPPP
kcrumble sweet	NYJRMPPP
kcrumpet sugar	OUMPOPPP
kcucumber vegetable	PQNPRPPP
kculture cheese	PLNPVPPP
kcupcake sugar	OKVPPPPP
kcurry bread	PXIPPPPP
kcurry egg	PHWPPPPP
kcurry grain	SYGONPPP
kcurry nut	PLVPPPPP
kcurry vegetable	OSLRPPPP
kcut fruit	PMPPTPPP
kdabeli potato	PPKPUPPP
kdal bread	QTLPOPPP
kdal dish	PWNPKPPP
kdal grain	MZIPOPPP
kdal meat	PUMPNPPP
kdaliya vegetable	PMTPOPPP
kdate nut	NULPQPPP
kdaz cafe	PMPPTPPP
kdeal sandwich	POYPIPPP
kdeal snack	ONVPNPPP
kdecaf milk	PPMPSPPP
kdeopbap grain	OMTPPPPP
kdhansak grain	PWJPOPPP
kdigestive cafe	KUPPPPPP
kdinner sauce	PKWPOPPP
kdinosaur cafe	PKUPPPPP
kdip meat	PJWPOPPP
kdomino drink	PUPPKPPP
kdon dish	UOOPMPPP
kdon grain	RJVPMPPP
kdoner sauce	PLTPPPPP
kdosa dish	PZLPJPPP
kdosa sauce	OUNPNPPP
kdosirak meat	ONVPMPPP
kdoughnut cafe	PSSPKPPP
kdoughnut sugar	RKRPRPPP
kdouhua sweet	PVNPLPPP
kduck sandwich	TNPPNPPP
kduck sweet	PTLPPPPP
kdumpling meat	OQOPPPPP
kdumpling sauce	PXIPPPPP
kdumpling sweet	WKOPOPPP
kdumpling vegetable	RVIPPPPP
kdurian nut	TNPPOPPP
kegg bean	PXMPKPPP
kegg bread	NWJPRPPP
kegg cafe	MXOPLPPP
kegg cheese	QSLPQPPP
kegg cured	QRJPTPPP
kegg dish	NRMPSPPP
kegg egg	OKUPSPOP
kegg fish	PQJPUPPP
kegg fruit	TUJOOPPP
kegg vegetable	PQHPXPPP
keinspanner cafe	PMTPPPPP
keinspanner sauce	PLTPPPPP
kempanada vegetable	OJWPPPPP
kenchilada vegetable	PLUPOPPP
kenergy sweet	PMXPLPPP
kfafda dish	PTPPLPPP
kfalooda drink	PNWPLPPP
kfan egg	PNRPPPPP
kfan grain	OJZOMPPP
kfan meat	PSHPUPPP
kfan sauce	PPLPTPPP
kfashioned alcohol	PPTPMPPP
kfashioned sugar	PLUPNPPP
kfattoush vegetable	PMWPMPPP
kfeta egg	PKPPVPPP
kfig sugar	PMOPTPPP
kfish dish	OKOPXPPP
kfish fruit	OPNPUPPP
kfish grain	PLOPVPPP
kfish snack	PJVPPPPP
kfish vegetable	PWLPMPPP
kfishcake vegetable	PYHPOPPP
kflake milk	SUJPOPPP
kflatbread cheese	PJVPPPPP
kfloat sweet	PJVPPPPP
kfoam cafe	PKOPUPPP
kfrappuccino milk	PLVPNPPP
kfrappuccino sweet	PNUPNPPP
kfrittata egg	PNUPLPPP
kfrittata potato	NPTPNPPP
kfru fruit	PMOPTPPP
kfruit fruit	ONYPJPPP
kfruit sauce	PNPPSPPP
kfry drink	PWMPLPPP
kfry sauce	PVOPLPPP
kfry sweet	OVOPLPPP
kfry vegetable	POMPUPPP
kfun dish	POVPLPPP
kga dish	PMVPMPPP
kgammon egg	PVLPNPPP
kgammon fruit	PUMPOPPP
kgao meat	PMVPMPPP
kgarlic grain	PLOPUPPP
kgelato nut	PKYPMPPP
kgin alcohol	OKMPZOPP
kgnocchi sauce	PVPPJPPP
kgo sweet	POVPKPPP
kgousto meat	PPKPUPPP
kgow dish	OUNPNPPP
kgranola fruit	OVNPMPPP
kgranola milk	OYKPNPPP
kgranola nut	POSPMPPP
kgranola sugar	PUPPKPPP
kgranola yogurt	PVLPOPPP
kgrape cafe	PIPPWPPP
kgrapefruit sugar	MUOSLPPP
kgreen grain	PUPPKPPP
kgreen sauce	PKPOWPPP
kgreen soup	PUPPLPPP
kgrey milk	PUKPPPPP
kgrit cheese	PUOPMPPP
kguacamole dish	PUPPKPPP
kguacamole snack	PTOPMPPP
kguan snack	PLOPUPPP
kgukbap grain	OOVPLPPP
kguksu egg	PWIPOPPP
kgum fruit	PMTPOPPP
kgumbo cured	PNWPLPPP
kgumbo grain	PXHPPPPP
kgyro bread	ONSPPPPP
kgyro potato	MMSTPPPP
kgyro sauce	PKWPNPPP
kgyudon grain	PMUPNPPP
kgyudon meat	PPUPKPPP
khaddock potato	PUPPLPPP
khaidilao vegetable	PPVPJPPP
kham dish	PMPPTPPP
khash sauce	PVKPOPPP
khash vegetable	PMVPMPPP
kheytea cafe	PNUPMPPP
khiyayakko bean	PSPPMPPP
khobnob cafe	NVNPNPPP
khole bread	NKXPOPPP
khole cured	OLTPPPPP
khoney fat	OOOPTPPP
khoney nut	PWNPLPPP
khoneycomb sweet	TPPPLPPP
khorlick milk	OJXPOPPP
khoroyoi fruit	PKWPNPPP
khotdog bread	PNTPNPPP
khuangfeihong fish	PPVPJPPP
khummus vegetable	OXKPNPPP
kiced cafe	OLOPWPPP
kidiyappam dish	PTPPLPPP
kidli potato	NVLPPPPP
kimmunity spice	POUPLPPP
kjagariko snack	PPXPHPPP
kjajangmyeon vegetable	NUMPPPPP
kjalebi fruit	PSPPMPPP
kjalna yogurt	PMNPUPPP
kjam cafe	PSOPNPPP
kjatz sauce	PUOPLPPP
kjelly fruit	OMVPNPPP
kjelly nut	OLXPOPOP
kjelly sweet	PVMPMPPP
kjerry fruit	POKPVPPP
kji grain	PVKPPPPP
kjicama fruit	PVPPJPPP
kjjigae grain	OXHPOSOP
kjjigae soup	OMWPMPPP
kjuice drink	KMWPQPPP
kjuice fruit	NG\\PPPPP
kjuice spice	OKYPMPPP
kjuice sweet	PWJPOPPP
kjuice vegetable	OD^POPPP
kk milk	PUKPPPPP
kkachang sugar	PPUPKPPP
kkadhi dish	PVOPKPPP
kkaisendon fish	PPTPLPPP
kkalguksu dish	PRRPLPPP
kkatsu vegetable	PQLPSPPP
kkebab sauce	PMVPMPPP
kkhachapuri bread	MNTPRPPP
kkhichdi grain	POSPOPPP
kkhichdi snack	NVNPNPPP
kkimbap bread	UMPPNPPP
kkimbap shake	PVMPMPPP
kkimchi bean	PLNPVPPP
kkipper bread	PXMPKPPP
kkombucha spice	PNTPNPPP
kkongguksu grain	POUPLPPP
kkorma grain	PULPPPPP
kkronenbourg alcohol	PNNPTPPP
kkueh dish	PPTPLPPP
kkueh nut	ONVPMPPP
kkueh sweet	PMUPNPPP
kkueh vegetable	PKUPPPPP
kkulcha dish	PUMPNPPP
kkwayteow meat	PUKPPPPP
klacroix fruit	POLPUPPP
klaksa grain	PLWPOPOP
klaksa soup	PPMPSPPP
klamb meat	PNNPTPPP
klarb grain	PULPOPPP
klasagna meat	RPLPRPPP
klasagna vegetable	RTMPMPPP
klassi fruit	MNVPOPPP
klassi yogurt	PHWPQPPP
klatte cafe	RMRPQOOO
klatte fruit	QVHPQPPP
klatte milk	PHZPOPPP
klatte nut	PLUPOPPP
klatte sauce	PLVPNPPP
klatte sugar	QYDQRPPP
klatte sweet	RYJPKPPP
klatte vegetable	XMMPOPPP
kleeuwen sugar	OLQPUPPP
kleg meat	PMNPUPPP
klemak fish	MPMUQPPP
klemon cafe	PMPPTPPP
klemon fruit	PKRPSPPP
klemon spice	PKOPVPPP
klemon vegetable	PMOPTPPP
klentil cheese	PVLPOPPP
klentil dish	PMNPTPPP
klentil vegetable	PTIPSPPP
klettuce sauce	PXJPNPPP
klime drink	OKOPXPPP
kliver vegetable	PSSPJPPP
klobster grain	PLRPSPPP
klontong snack	PNUPMPPP
kluwei vegetable	POVPLPPP
kmac dish	PMPPTPPP
kmackerel bread	PWOPJPPP
kmalantou bean	POLPUPPP
kmalatang grain	OMURMPPP
kmalatang vegetable	PLVPNPPP
kmamak drink	PSMPPPPP
kmango fruit	STKPNPPP
kmango spice	OUOPLPPP
kmarinara grain	NLWPPPPP
kmartini cafe	PNTPNPPP
kmasala bread	PULPPPPP
kmash potato	PJVPPPPP
kmash vegetable	PYMPKPPP
kmaska cafe	PULPOPPP
kmayonnaise bread	OMNPVPPP
kmayonnaise dish	PKMPXPPP
kmayonnaise potato	PLPPTPPP
kmayonnaise vegetable	PWKPNPPP
kmcmuffin potato	RTMNPPPP
kmeal dish	UMPPNPPP
kmeal drink	PJVPPPPP
kmeal grain	NMVPPPPP
kmeal potato	PNRPPPPP
kmeatball dish	PIUPQPPP
kmeatball grain	PXIPPPPP
kmeatball sauce	PKOPVPPP
kmeatloaf meat	PPLPTPPP
kmee dish	RLUPNPPP
kmee egg	PLUPPPPP
kmee meat	ONVPMPPP
kmein vegetable	ORLSPPPP
kmelon cured	PXLPLPPP
kmelon fruit	PUNPLPPP
kmelt bread	RKQPRPPP
kmelt sandwich	PPTPMPPP
kmezze bread	PPSPMPPP
kmi bread	PNUPMPPP
kmi vegetable	NOMSSPPP
kmian egg	PKVPOPPP
kmian soup	NMWRLPPP
kmilk cafe	RKMPVPPP
kmilk fruit	OYLPMPPP
kmilk sauce	QLLPXPPP
kmilk sugar	OXPQIPPP
kmilk sweet	RPLNTPPP
kmilkshake milk	PMSPPPPP
kmilkshake sauce	PHXPPPPP
kmilkshake sweet	PORPPPPP
kmillet dish	PJMPXPPP
kmimosa drink	PKVPPPPP
kmince bread	PVNPMPPP
kmince dish	PTOPMPPP
kmince grain	PVNPMPPP
kminestrone bread	OUOPNPPP
kminestrone grain	LMWPPPPP
kmini dish	PPWPJPPP
kmix fruit	ONTPOPPP
kmix nut	PNYPJPPP
kmocha milk	PMUPOPPP
kmocktail fruit	OOUPLPPP
kmojito drink	PNVPLPPP
kmomo sauce	OZLPLPPP
kmuesli milk	PUMPNPPP
kmuesli yogurt	OVNPMPPP
kmuffin cafe	PVOPKPPP
kmuffin cheese	PKUPPPPP
kmuffin fat	NUOPNPPP
kmuffin sugar	PULPOPPP
kmujadara bean	PNTPNPPP
kmushroom vegetable	PPKPUPPP
kmussel bread	PVNPMPPP
knacho bean	PLVPNPPP
knacho cheese	PMSPPPPP
knacho meat	SPLPQPPP
knaengmyeon egg	PLUPPPPP
knaengmyeon meat	OUKPPPPP
knando vegetable	PKPPUPPP
knapa dish	PLNPVPPP
kneck meat	UPMPNPPP
kneep potato	PUPPKPPP
knegroni alcohol	POVPLPPP
knespresso sweet	POLPUPPP
knicoise vegetable	PMSPPPPP
knoodle bean	PLVPNPPP
knoodle egg	OZIPNPPP
knoodle grain	QMUONPPO
knoodle milk	PKUPPPPP
knoodle sauce	QRMORPPP
knoodle soup	POLPWPPP
knugget potato	PTOPOPOP
knut nut	PLQPTPPP
knut sweet	PKOPVPPP
ko dish	PNUPMPPP
koat cafe	MPNPWPPP
koat cereal	PLVPOPPP
koat drink	OQUPLPPP
koat egg	PNSPPPPP
koat fruit	OQQPNPPP
koat milk	ORUOMOOP
koat powder	PUNPNPPP
koat sugar	PLRPSPPP
koat sweet	PLRPRPPP
koatcake cheese	OWLPMPPP
koatmeal bean	PVKPPPPP
koatmeal cereal	OLWPPPPP
koatmeal drink	QKTPOPPP
koatmeal egg	OTKPRPPP
koatmeal fruit	P\\EPPPPP
koatmeal milk	PF\\POPPP
koatmeal nut	PSPPMPPP
koatmeal sugar	MUMQQPPP
koatmeal sweet	VLLPRPPP
kochazuke cafe	OLWPOPPP
kochazuke grain	PLUPPPPP
koil vegetable	PUOPMPPP
koj fruit	PKUPPPPP
kokonomiyaki vegetable	OLUPPPPP
komelette bean	PJVPPPPP
komelette bread	OXLRKPPP
komelette cheese	PTLPQPPP
komelette cured	RTLPNPPP
komelette egg	QJTPQPPP
komelette fat	PMPPTPPP
komelette vegetable	QSNPNPPP
komurice grain	PPKPUPPP
komurice soup	MUNPPPPP
kone sweet	PNMPUPPP
konigiri grain	PKUPPPPP
konigiri meat	PULPOPPP
konigiri vegetable	PLVPNPPP
konion grain	PTOPMPPP
konion sauce	PINPYPPP
korange fruit	QTOPLPPP
korange sugar	PMNPTPPP
koyster snack	PMPPTPPP
kpadang dish	PMVPMPPP
kpadang potato	PMUPNPPP
kpalmer cafe	PKVPPPPP
kpancake dish	PTOPNPPP
kpancake fruit	OVLPOPPP
kpancake sugar	OZGPQPPP
kpaneer bread	PULPPPPP
kpanettone cheese	PUKPPPPP
kpani sugar	PLWPMPPP
kpapaya dish	PMPPSPPP
kpapaya fruit	PTNPNPPP
kparfait cereal	PMUPNPPP
kparfait fruit	OLUPOPPP
kparfait yogurt	OMWPNPPP
kparmesan grain	PTMPPPPP
kparmi potato	PVNPLPPP
kparotta dish	PTOPLPPP
kpasta grain	PJXPNPPP
kpasta meat	OULPPPPP
kpastrami sandwich	OMNPWPPP
kpatbingsu sweet	PMUPNPPP
kpatty bread	OYJONPPP
kpatty vegetable	PRNPOPPP
kpav bread	PIXPPPPP
kpav dish	PH[PNPPP
kpav sauce	OIXPPPPP
kpea cured	PRNPQPPP
kpeach drink	PJTPRPPP
kpeach fruit	PLOPUPPP
kpeach sauce	PUPPMPPP
kpeanut dish	VONPNPPP
kpeanut sweet	NKRPUPPP
kpecan cafe	PJPPVPPP
kpelau dish	ONVPMPPP
kpenne sauce	PWMPLPPP
kpenyet grain	NRNSOPPP
kpepero sweet	PPTPLPPP
kpepper dish	NMMPWPPP
kpepper grain	QKSPQPPP
kpepper soup	PMOPUPPP
kpepper vegetable	ORKPUPPP
kpesto vegetable	PUOPLPPP
kpho soup	SKQPQPPP
kpickle cheese	PUNPMPPP
kpickle snack	PVOPMPPP
kpie fruit	SKRPPPPP
kpie potato	MLWPPPPP
kpie sauce	PYLPLPPP
kpie vegetable	N]IOMPPP
kpierogi potato	PMSPPPPP
kpierogi vegetable	PTMPPPPP
kpig cured	OMTPPPPP
kpineapple alcohol	PMPPTPPP
kpita sauce	PTNPNPPP
kpizza dish	OLUPPPPP
kpizza sauce	PTNPOPPP
kpizza sugar	RLTPOPPP
kplate dish	PKUPPPPP
kplate grain	PLUPPPPP
kplate sauce	PPSPNPPP
kplatter fish	POUPKPPP
kploughman vegetable	PIWPPPPP
kpng dish	PNWPLPPP
kpoha cafe	PWMPLPPP
kpok dish	POTPMPPP
kpoke grain	NIVQQPPP
kpolenta vegetable	PSMPPPPP
kpongal dish	PVNPLPPP
kpop milk	PVLPNPPP
kpopcorn fat	NONPVPPP
kpoppi fruit	PPKPUPPP
kpork dish	OMMPXPPP
kpork grain	PQLPTPPP
kpork meat	PNPPSPPP
kpork soup	PLPPUPPP
kpork vegetable	PNNPTPPP
kpot grain	POUPLPPP
kpot nut	PTMPOPPP
kpot sauce	PUKPPPPP
kpot vegetable	PNWPLPPP
kpotato bean	PRIPUPPP
kpotato cheese	PTLPPPPP
kpotato dish	QTKPQPPP
kpotato fish	PTLPPPPP
kpotato potato	PGSPVPPP
kpotato sandwich	PMPPTPPP
kpotato sauce	PKNQVPPP
kpotato soup	PJPPVPPP
kpotato vegetable	QWLPMPPP
kpoutine potato	PKVPOPPP
kprata dish	PSOPNPPP
kpretzel sauce	PTNPNPPP
kproffee shake	PLTPRPPP
kpudding cafe	PLOPUPPP
kpudding fruit	OWKPOPPP
kpudding milk	PGXPSPPP
kpudding nut	PGZPPPPP
kpudding sauce	OVLPNPPP
kpudding sweet	OSSPLPPP
kpumpkin bean	PUOPLPPP
kpumpkin cheese	PNOPSPPP
kpumpkin dish	PJOPWPPP
kpuri dish	PTPPKPPP
kputtu dish	PXOPIPPP
kquesadilla bread	PKUPQPPP
kquesadilla sauce	PYHPOPPP
kquich vegetable	O[JPMPPP
kquinoa bean	PVKPOPPP
kramen dish	STJPOPPP
kramen sauce	PNSPOPPP
kramen soup	OOLRUPPP
kramyeon egg	PWJPPPPP
kratatouille vegetable	PQXPHPPP
kravioli fat	OMUPPPPP
kravioli vegetable	PMVPNPPP
kraw vegetable	PNLPVPPP
krefresher fruit	POUPLPPP
krhubarb yogurt	PUPPKPPP
krib grain	PKPPUPPP
krice bean	QWKPNPPP
krice egg	QPUPKPPP
krice fat	PPKPVPPP
krice fish	OWMPLPPP
krice grain	OFZOQPQP
krice meat	PQSPLPPP
krice milk	PKPPVPPP
krice sauce	QORPOPPP
krice snack	OVOPMPPP
krice soup	NWNPNPPP
krice sugar	PLRPSPPP
krice vegetable	QVLOPOOO
kricotta dish	PMOPTPPP
kricotta fruit	PULPOPPP
kricotta sugar	NUMPOPPP
krisoni vegetable	PLTPPPPP
krisotto grain	PKUPPPPP
kroasted grain	PUKPPPPP
kroasted nut	PMOPTPPP
krojak bread	PKWPNPPP
kroll bean	PTKPRPPP
kroll bread	MKTPTPPP
kroll cafe	OWMPNPPP
kroll cured	RKUPOPPP
kroll fat	MTOSMPPP
kroll grain	OKXPNPPP
kroll sandwich	VNMPOPPP
kroll spice	POUPMPPP
krooibo cafe	PMPPTPPP
kroti dish	NWOPLPPP
kroti vegetable	OYMPLPPP
kruffle cheese	PMOPTPPP
krye bread	PLPPTPPP
kryvita cheese	OVLPOPPP
ksabzi dish	PTOPMPPP
ksalad alcohol	PVLPOPPP
ksalad bean	OJZPNPPP
ksalad bread	OWFRSPPP
ksalad cafe	PWKPNPPP
ksalad cheese	MD\\RQPPP
ksalad cured	OOMUOPPP
ksalad drink	PWKPOPPP
ksalad egg	PKUPQPPP
ksalad fat	PHXPQPPP
ksalad fish	PGVQSPPP
ksalad fruit	POWPKPPP
ksalad grain	LNWRMPPP
ksalad meat	QLVPMPPP
ksalad nut	NKWOQPPP
ksalad sandwich	OQKPUPPP
ksalad sauce	OFWOVPPP
ksalad soup	PULPPPPP
ksalad sugar	VNLPOPPP
ksalad sweet	OPJPVPPP
ksalad vegetable	OEYRSPPP
ksalami cheese	PUNPMPPP
ksalmon grain	PWKPOOPP
ksalmon sauce	PMPPSPPP
ksalmon spice	PMOPTPPP
ksalmon vegetable	PRMPQPPP
ksalt sweet	POMPTPPP
ksambar dish	PIVPQPPP
ksambar sauce	PTOPMPPP
ksamgyeopsal vegetable	PULPOPPP
ksandwich bread	OD]ORPOP
ksandwich cafe	O\\JPKPPP
ksandwich cheese	PDUPXPPP
ksandwich cured	NC^PQPPP
ksandwich drink	RTNPLPPP
ksandwich egg	PIYPNPPP
ksandwich fat	OKUQPPPP
ksandwich fish	PKTPQPPP
ksandwich fruit	PRSPLPPP
ksandwich meat	NMUPQPPP
ksandwich sauce	PF\\PNPPP
ksandwich snack	RZIPMPPP
ksandwich sugar	OKVPPPPP
ksandwich sweet	OTKPRPPP
ksandwich vegetable	OPTQMPPP
ksangria sandwich	XNNPMPPP
ksardine snack	NUMPPPPP
ksatay bean	PMLPWPPP
ksauce grain	PLOPWPPP
ksausage bread	LTLRRPPP
ksausage dish	PMOPUPPP
ksausage potato	OVIPRPPP
ksausage sandwich	NNOPWPOP
kscallop spice	PJWPOPPP
kscallop vegetable	OVMPNPPP
kscampi dish	PNPPSPPP
kscone sugar	PUNPMPPP
kset bread	OLVPPPPP
kset cafe	PKUPQPPP
kset dish	OKVPPPPP
kset grain	PF[POPPP
kset vegetable	PLWPMPPP
kshabu meat	PLUPNPPP
kshabu vegetable	PLVPOPPP
kshake cafe	PLVPNPPP
kshake drink	PI[PMPPP
kshake fruit	QKTOQPPP
kshake milk	PD\\PPPPP
kshake powder	PIXPPPPP
kshake shake	PLRPRPPP
kshake sugar	PNSPPPPP
kshake sweet	PMYPKPPP
kshakshuka bread	PWKPOPPP
kshakshuka egg	PKUPPPPP
kshandy alcohol	OOUPMPPP
kshaobing sandwich	PYOPHPPP
kshaomai grain	TJRPPPPP
kshortbread sweet	PPWPIPPP
kshrimp dish	PMNPVPPP
kshrimp grain	PPNPRPPP
ksiggi fruit	PQLPTPPP
ksilverside sauce	PVMPMPPP
ksiumai dish	RVNPJPPP
ksizzle cured	PLTPPPPP
kskewer sauce	QTNONPPP
kskyr fruit	PXJPOPPP
kslice nut	PUKPOPPP
kslice sandwich	PPVPKPPP
kslider meat	ONVPMPPP
ksmith snack	PNOPSPPP
ksmoothy bread	PVMPNPPP
ksmoothy cereal	PNUPMPPP
ksmoothy drink	TIRPQPPP
ksmoothy egg	PTLPPPPP
ksmoothy fruit	PBaPMPPP
ksmoothy milk	PFZPQPPP
ksmoothy nut	PFZPQPPP
ksmoothy powder	PFUPVPPP
ksmoothy sugar	PIWPPPPP
ksmoothy vegetable	RIXPNPPP
ksmoothy yogurt	PI[PMPPP
ksmore sweet	PMYPJPPP
ksnakebite alcohol	PNUPNPPP
ksnapple fruit	PKOPVPPP
ksoba fish	PULPPPPP
ksoda sweet	NPUPNPPP
ksomaek alcohol	NNUPOPPP
ksomen sauce	PVKPPPPP
ksotteok dish	VOQPJPPP
ksoup bread	P\`GOIPPP
ksoup fruit	RKTPPPPP
ksoup meat	QMSOOPPP
ksoup sandwich	PWNPKPPP
ksoup soup	MNYQLPPP
ksoup vegetable	NJ\\PMPPP
ksourdough fat	PTOPMPPP
ksoy cafe	PMPPSPPP
kspaghetti sauce	PSNPOPPP
kspider sweet	PKUPPPPP
kspinach sweet	PWNPKPPP
ksplit sweet	PKXPMPPP
kspritzer alcohol	PMYPJPPP
ksprout dish	PMOPUPPP
ksquare dish	TPNPNPPP
ksquash dish	PLMPWPPP
ksteak grain	OXKPNPPP
ksteak potato	SUNMMPPP
ksteak vegetable	PWKPOPPP
kstew bread	PVKPPPPP
kstew dish	LTNTNPPP
kstew grain	PUKPPPPP
kstick sauce	PRNPQPPP
kstirfry fat	PKUPPPPP
kstirfry grain	OXJPOPPP
kstirfry meat	PJTPRPPP
kstirfry sauce	PJWPPPPP
kstirfry soup	PPUPKPPP
kstirfry vegetable	PGUPTPPP
kstrawberry fruit	SMMPSPPP
kstroopwafel cafe	KWOPNPPP
ksub cured	PNVPLPPP
ksukiyaki egg	PVJPPPPP
ksum dish	PHVPRPPP
ksundae sweet	SMVMMPPP
ksupper dish	PMUPNPPP
ksupper snack	PLUPOPPP
ksushi dish	RHQPUPPP
ksushi fish	PPJPVPPP
ksushi fruit	VKOPPPPP
ksweet yogurt	PMPPSPPP
ksyrup cured	PUNPMPPP
ktabbouleh grain	PLUPOPPP
ktaco bread	PJWPOPPP
ktaco cheese	PKWPNPPP
ktaco drink	PVKPPPPP
ktaco fruit	QKUPNPPP
ktaco meat	PNKPXPPP
ktaco vegetable	OPUPMPPP
ktagine grain	PWJPPPPP
ktaiyaki sweet	NOVPMPPP
ktamale meat	NLWPOPPP
ktea cafe	NMQSRPPP
ktea drink	QOLPUPPP
ktea egg	SMLPSPPP
ktea fruit	OJYPMPPP
ktea grain	VMNPPPPP
ktea milk	NXKQNPPP
ktea sandwich	POVPMPPP
ktea sugar	MPQTOPPP
ktea yogurt	NOSPPPPP
kteishoku soup	PIXPOPPP
ktempeh grain	PWLPNPPP
ktempeh vegetable	OTMPPPPP
ktemple drink	PMVPMPPP
kthai grain	SKRPQPPP
kthali bread	PD\\PPPPP
kthali dish	OKXPNPPP
kthali snack	PIWPPPPP
kthin egg	PTNPNPPP
ktikka spice	PLUPPPPP
ktiramisu cheese	NNUPPPPP
ktiramisu vegetable	PLTPPPPP
ktkg egg	PJVPPPPP
ktkg sauce	PLTPPPPP
ktoast bread	OD^PPPPP
ktoast cafe	RRQPKPPP
ktoast cured	RTNMOPPP
ktoast drink	PVMPNPPP
ktoast fat	QUOPMPPP
ktoast fruit	RVJPPPPP
ktoast nut	PUNPNPPP
ktoast soup	MVMPPPPP
ktoast sugar	N[LPLPPP
ktoasty cheese	RIVPOPPP
ktoasty cured	PKWPNPPP
ktoasty vegetable	PLUPPPPP
ktofu egg	PVLPNPPP
ktofu grain	P[GPNPPP
ktofu sauce	NNVPOPPP
ktofu vegetable	POLPUPPP
ktomato cheese	PTJPSPPP
ktomato dish	RKNPUPPP
ktomato grain	PJSPSPPP
ktomato sauce	OKOQWPPP
ktomato soup	PKPPVPPP
ktonic drink	PPKPUPPP
ktonic fruit	PKUPPPPP
ktorta meat	MMVPPPPP
ktortilla dish	PKPPUPPP
ktortilla egg	PTNPOPPP
ktortilla meat	PTMPPPPP
ktrifle sweet	PPWPIPPP
ktrout grain	PSOPNPPP
ktteokbokki sauce	PJUPQPPP
ktteokbokki snack	PJSPSPPP
ktuan bread	OLXPMPPP
ktuna sauce	OYKQLPPP
ktuna snack	PWNPLPPP
ktuna vegetable	PNNPTPPP
kturkey cheese	PLQPTPPP
kturkey grain	PUKPPPPP
kturkey sandwich	PLOPUPPP
ktwister fruit	POUPKPPP
kudon dish	PUPPKPPP
kundhiyu bread	PSMPPPPP
kup bread	PLTPOPPP
kupma vegetable	PJVPPPPP
kvada sweet	NXKPOPPP
kvegetable grain	PMNPVPPP
kvegetable sauce	PINO[PPP
kvegetarian grain	POTPNPPP
kvin meat	ONSPPPPP
kvodka drink	PMVPNPPP
kwaffle fruit	MZIPPPPP
kwaffle nut	PWMPLPPP
kwaffle sugar	NSPPOPPP
kwalnut cafe	OTOPNPPP
kwasabi vegetable	PIPPWPPP
kwater fruit	QSOONPPP
kwater snack	PLPPTPPP
kwater sweet	PVOPJPPP
kwater vegetable	PNTPNPPP
kweetabix yogurt	PJVPPPPP
kweetbix milk	PUMPNPPP
kwheat milk	OVLPOPPP
kwhey milk	PWHPRPPP
kwhite egg	PTIPSPPP
kwhite sweet	PSMPPPPP
kwholemeal bread	PMPPTPPP
kwine cheese	PVMPNPPP
kwing dish	PUPPLPPP
kwing sauce	PLPPTPPP
kwing vegetable	PXJPOPPP
kwingstop spice	PNUPMPPP
kwrap bread	PJTPRPPP
kwrap cheese	MNWOPPPP
kwrap cured	MONUQPPP
kwrap dish	PMVPMPPP
kwrap drink	PTNPOPPP
kwrap egg	PORPPPPP
kwrap fruit	TUHPOPPP
kwrap meat	SLQOQPPP
kwrap sauce	OGZPPPPP
kwrap vegetable	OJYRMPPP
kyakitori meat	PQUPKPPP
kyasso sweet	PPMPSPPP
kyogurt cereal	LZLRLPPP
kyogurt milk	PJWPOPPP
kyogurt nut	OXKPOPPP
kyogurt sugar	OWLPNPPP
kyogurt sweet	NXJPQPPP
kyopro fruit	PYKPMPPP
kytf dish	PPUPKPPP
kyuanyang cafe	PKUPPPPP
kzenzai sweet	OJXPOPPP
kzero drink	PMNPVPPP
kzi dish	PITPSPPP
kzosui egg	PLUPOPPP
k\u4e24\u9938\u996d dish	POUPLPPP
k\u6392\u9aa8\u4fbf\u5f53 grain	PKTPQPPP
k\u81ea\u52a9\u9910 grain	PMVPMPPP
k\u9ec4\u7116\u9e21\u7c73\u996d grain	PNTPNPPP
l^ 196doublelemon	OKPSSPPP
l^ 5star	ULPPOPPP
l^ apple	NTOOPPPP
l^ arugula	RLQPPPPP
l^ baconeggandcheese	TLPPPPPP
l^ bagel	MTPOPPPP
l^ bean	VKOPPPPP
l^ bhutta	KUPPPPPP
l^ blackeyedpea	ULPPOPPP
l^ bowl	PPPPOSOO
l^ breadandbutter	VJPPPPPP
l^ bun	VKPOPPPP
l^ butter	UKPPPPPP
l^ candy	VJPPPPPP
l^ cappuccino	LUPPPPPP
l^ caramel	ULPPPPPP
l^ celery	LUPPPPPP
l^ chickenrice	TLPPPPPP
l^ chip	ULPOPPPP
l^ cinnamonroll	UKPPPPPP
l^ cookedsalmon	TLPPPPPP
l^ cortado	KUPPPPPP
l^ cottoncandy	TLPPPPPP
l^ crabby	UKPPPPPP
l^ crackling	YGPPPPPP
l^ custard	XHPPPPPP
l^ cutting	TLPPPPPP
l^ dabba	WIPPPPPP
l^ dahi	WIPPPPPP
l^ danish	TMPPPPPP
l^ dietcoke	VKPOPPPP
l^ dip	RNPPPPPP
l^ egg	TPLPPPPP
l^ eggwhite	VKOPPPPP
l^ fish	ULPPPPPP
l^ frittata	MSPPPPPP
l^ girldinner	TLPPPPPP
l^ glazeddoughnut	XHPPPPPP
l^ graypapaya	UKPPPPPP
l^ halfbaked	XHPPPPPP
l^ herb	TLPPPPPP
l^ honey	TMOPPPPP
l^ hotelbreakfast	YHPPOPPP
l^ ice	VJPPPPPP
l^ jelly	IXPPPPPP
l^ jerseymikeregular	UKPPPPPP
l^ kale	TLPPPPPP
l^ kebab	VKPPPPPP
l^ kimchi	TJRPPPPP
l^ krispykreme	NSPPPPPP
l^ lemon	VKPPPPPP
l^ mealprepbox	WKPPOPPP
l^ milk	VLOPPPPP
l^ minestrone	LTPPPPPP
l^ munchy	TLPPPPPP
l^ mustard	TLPPPPPP
l^ noodle	KVPPPPPP
l^ oat	OWMPOOPP
l^ oldfashioned	ULPPOOPP
l^ omelette	MTPPPPPP
l^ onion	WJPOPPPP
l^ oreo	MSPPPPPP
l^ papaya	JVPPPPPP
l^ peanutbutter2	ULPPOPPP
l^ peasoup	UKPPPPPP
l^ pepero	LTPPPPPP
l^ pepper	VJQPOPPP
l^ popcorn	LVOPPPPP
l^ port	TLPPPPPP
l^ proteinbar	LUPPOPPP
l^ rasher	UKPPPPPP
l^ rice	XKOOOPPP
l^ riceandgreen	PMUPNPPP
l^ risotto	JVPPPPPP
l^ roll	VKPPPPPP
l^ rye	ULOPPPPP
l^ saffron	ULPPPPPP
l^ salad	JWPPPPPP
l^ saladbar	VJPPPPPP
l^ seed	VJPPPPPP
l^ shady	UKPPPPPP
l^ shortstack	QLPPPSPP
l^ skyr	KVPPPPPP
l^ smallfry	VKPPPPPP
l^ smoothy	LUPPOPPP
l^ squid	WJPPPPPP
l^ steak	NSPPPPPP
l^ sugar	WIPPPPPP
l^ sweet	UNOPOPPP
l^ syrup	WIPPPPPP
l^ tapa	TLPPPPPP
l^ taromilktea	TLPPPPPP
l^ tea	WJPPPPPP
l^ toasty	TMOPPPPP
l^ tomato	UKPPPPPP
l^ tuna	OTNPPPPP
l^ tunainspringwater	PIUPRPPP
l^ vegetable	JVPPPPPP
l^ wedge	LRPPPRPP
l^ wholefoodhotbar	XIPPNPPP
l^ wholemeal	LWPPOOPP
l^ yogurtcoveredraisin	PIVPRPPP
l^ zichar	SMPPPPPP
l^ \u5c0f\u9f99\u867e	UKPPPPPP
laioli lemon	PSMPPPPP
lakuri toast	PTOPMPPP
lalphonso mango	PNOPTPPP
lamericano milk	NTMQPPPP
lamti amtibhaat	PUPPLPPP
lantipasti prosciutto	PNTPNPPP
lapple almond	PTPPLPPP
lapple cinnamon	NOPPTPPP
lapricot jam	PMPPTPPP
lavocado egg	PUMPNPPP
lavocado ricebowl	PLPPTPPP
layam nasiimpit	PMSPPPPP
lbacon avocado	PKPPVPPP
lbacon mushroom	PTOPNPPP
lbagel butter	OWLPNPPP
lbagel creamcheese	SVMPLPPP
lbagel mustard	PLVPOPPP
lbaguette chickenmayonnaise	POUPLPPP
lbakar rotibakarkaya	PPTPLPPP
lball honey	POTPMPPP
lball peanutbutter	ONRPPPPP
lbanana honey	PUNPNPPP
lbao beef	PVMPMPPP
lbao cabbage	OLUPPPPP
lbao custard	OLUPPPPP
lbao green	POKPUPPP
lbao soymilk	PUKPPPPP
lbar banana	PVJPPPPP
lbar birthdaycake	OMUPPPPP
lbar blueberrymuffin	PNRPPPPP
lbar orange	PSIPTPPP
lbar yogurt	PLSPQPPP
lbarebell barebelloreo	PPTPLPPP
lbean snappot	VLPPMPPP
lbean toast	PTOPLPPP
lbeef mustard	PLOPUPPP
lbeef pepper	PMNPUPPP
lbeef pork	POOPRPPP
lbeef rice	OONPSPPP
lbeignet powderedsugar	ULQPMPPP
lbento rice	PKWPNPPP
lberry oatlatte	PTPPLPPP
lbhaat mattha	PULPOPPP
lbhaji butter	NUOPNPPP
lbhaji puri	PLTPPPPP
lbhel onionchutney	PPTPLPPP
lbhurji egg	PLTPPPPP
lbhurji onion	PLTPPPPP
lbhurji pav	PUKPPPPP
lbibimbap egg	OPKVPPPP
lbibimbap friedegg	PLTPPPPP
lbibimbap gochujang	PMUPOPPP
lbibimbap kimchi	PWIPPPPP
lbing sugar	PPLPTPPP
lbiryani nasibiryanichicken	PPUPKPPP
lbiryani nasibiryanimutton	PPTPLPPP
lbiryani raita	NXIQPPPP
lbiscuit brew	PMPPSPPP
lbiscuit chocolate	POLPVPPP
lbite bacon	PMUPNPPP
lblt bacon	OMUPOPPP
lbokkeum rice	PUMPNPPP
lborscht beef	PPTPLPPP
lbournvita milk	PJVPPPPP
lbowl avocado	PKYPLPPP
lbowl banana	PLWPMPPP
lbowl beef	PPMPSPPP
lbowl brownrice	PLUPPPPP
lbowl chickenrice	PNVPLPPP
lbowl egg	PKVPOPPP
lbowl goatcheese	PLTPPPPP
lbowl granola	OKXPOPPP
lbowl quinoa	MLXPOPPP
lbowl rice	OKNTSPPP
lbowl salsa	PLQPSPPP
lbowl sesameoil	PLTPPPPP
lbowl soba	PLTPPPPP
lbowl tahini	PKWPNPPP
lbowl tempeh	PMTPOPPP
lbread breadbutter	PSPPMPPP
lbread egg	PLTPPPPP
lbread oliveoil	OTNPPPPP
lbreakfast mushroomtoast	PPTPLPPP
lbruschetta tomato	PNVPMPPP
lbungeoppang custard	OOUPMPPP
lburger bun	OLQTQPPP
lburger burgerwithcheese	PNVPLPPP
lburger burgerwiththelot	POLPVPPP
lburger corn	PUMPNPPP
lburger cornonthecob	PTLPPPPP
lburger fry	SSNNMPPP
lburger lettuce	PKWPNPPP
lburger lettucewrap	PKUPPPPP
lburger patty	ULMPSPPP
lburger sweetpotatofry	PVKPPPPP
lburger tomato	TKQPPPPP
lburrata tomato	PVNPLPPP
lburrito carnita	PNUPMPPP
lburrito egg	PNSPOPPP
lburrito guacamole	SLSOOPPP
lburrito rice	PKYPLPPP
lburrito ricebowl	POKPVPPP
lbutter almond	OKPPVPPP
lbutter banana	PNNPUPPP
lbutter egg	PUNPMPPP
lbutter pav	PKTPQPPP
lbutter shrimp	PONPSPPP
lbutter toast	MPOPUPPP
lcake avocado	PTMPOPPP
lcake custard	POUPLPPP
lcake jam	OULPPPPP
lcake peanutbutter	TTNMMPPP
lcake taro	PLUPOPPP
lcake wintermelon	NNTPPPPP
lcamembert baguette	PTNPNPPP
lcarrot potato	PTOPMPPP
lcart chickengyro	PPWPIPPP
lcashew stirfry	PLPPTPPP
lcelery peanutbutter	PUOPMPPP
lcereal milk	PVKQOPPP
lcha yam	PMTPPPPP
lchai honey	OVKPPPPP
lchai soy	PLVPNPPP
lchawal rice	PIWPPPPP
lcheddar tea	PTPPLPPP
lcheese bacon	PRLPRPPP
lcheese breadcrumb	PLVPOPPP
lcheese cheddar	PORPPPPP
lcheese choppedcheeseonasub	PPTPMPPP
lcheese croissant	KLXPQPPP
lcheese dip	PNOPSPPP
lcheese ham	PSMPPPPP
lcheese pea	PTNPMPPP
lcheese pineapple	PVMPNPPP
lcheese readymeal	UOPPLPPP
lcheese sausage	PULPOPPP
lcheese sourdough	OMVPNPPP
lcheese strawberry	PKPPUPPP
lcheeseburger fry	OVKQOPPP
lchicken avocado	PJPPUPPP
lchicken bacon	PLOPVPPP
lchicken butterchickenrice	PVPPJPPP
lchicken chickenrice	PUOPLPPP
lchicken drumstick	PNMPUPPP
lchicken eggfriedrice	PWPPJPPP
lchicken jerkchickenriceandpea	PTPPLPPP
lchicken orzo	PJPPWPPP
lchicken pesto	PLPPUPPP
lchicken roti	PYOPIPPP
lchicken spicyrice	PWKPNPPP
lchicken sweetpotato	PVOPKPPP
lchicken vegetable	PMOPTPPP
lchicken wing	UNOPOPPP
lchilaquile egg	PVJPPPPP
lchili cornbread	PTNPNPPP
lchili rice	NVKROPPP
lchili tomato	PJPPVPPP
lchip gravy	PTPPLPPP
lchocolate coconutmilk	UPMPNPPP
lchocolate marshmallow	OQMTOPPP
lchocolate peanutbutter	PMQPSPPP
lchow beancurry	PMSPPPPP
lchowder oyster	PUMPNPPP
lclam basil	POLPVPPP
lcob egg	PUNPMPPP
lcod lentil	OQLPTPPP
lcoffee bagel	PUPPKPPP
lcoffee coffeemilk	PTPPLPPP
lcoffee cream	PYMPKPPP
lcoffee latte	PONPSPPP
lcoffee morningset	TNPPNPPP
lcoffee oatmilk	PVKPOPPP
lcoffee whippedcream	PLPPUPPP
lcorn cob	UMPPOPPP
lcorn mayonnaise	PSOPNPPP
lcorona lime	PWLPNPPP
lcracker cheese	QTPPLPPP
lcream cheese	PMOPUPPP
lcream creamtea	PUPPKPPP
lcream onion	PKPPVPPP
lcrepe lemon	PTMPPPPP
lcrepe nutella	PLUPPPPP
lcrisp chocolate	PVOPKPPP
lcrispbread creamcheese	PSMPPPPP
lcrumble custard	MXJSNPPP
lcurry beef	PPKPUPPP
lcurry boiledegg	PKUPPPPP
lcurry brownrice	PTMPPPPP
lcurry chickencurryandrice	PTPPMPPP
lcurry curryrice	PVPPJPPP
lcurry eggplant	PRLPRPPP
lcurry pickle	OSKTPPPP
lcurry pumpkin	OMUPOPPP
lcurry ricebowl	UMPPOPPP
lcurry spinach	PSKPRPPP
lcurry vegetable	PPVPJPPP
lcurry vegetablecurrywithrice	PLOPVPPP
ldabeli potato	PPKPUPPP
ldal chicken	PUMPNPPP
ldal dalbhaat	PVPPJPPP
ldal rice	NTMQOPPP
ldal roti	RRMPPPPP
ldal spinach	PLTPPPPP
ldaliya vegetable	PMTPOPPP
ldate peanutbutter	PUKPPPPP
ldaz greentea	PMPPTPPP
ldecaf nondairymilk	PNNPTPPP
ldeopbap rice	OMTPPPPP
ldhansak brownrice	PWJPOPPP
ldigestive tea	KUPPPPPP
ldon rice	OJWPPPPP
ldosa chutney	OTNPOPPP
ldosa sagu	PUOPLPPP
ldosa sambar	PTNPNPPP
ldosirak bulgogi	ONVPMPPP
ldoughnut jam	RLRPPPPP
lduck pancake	PTLPPPPP
lduck wrap	TNPPNPPP
ldurian seed	TNPPOPPP
legg bacon	PUIPSPPP
legg egg	PLTPPPPP
legg englishmuffin	PUNPMPPP
legg feta	PUMPNPPP
legg milk	PKVPNPPP
legg porkcongee	PLOPUPPP
legg rye	PUOPMPPP
legg sourdough	OVMPNPPP
legg soymilk	PTNPNPPP
leinspanner sweetcream	PLTPPPPP
lenchilada green	PLUPOPPP
lespresso sugar	OTMPPPPP
lfafda fafdajalebi	PTPPLPPP
lfan pork	PSJPSPPP
lfan rice	OJZOMPPP
lfashioned bitter	PPSPMPPP
lfashioned sugar	PLUPNPPP
lfig jam	PLPPUPPP
lfish fishandchip	PNPPSPPP
lfish lemon	OPNPUPPP
lfish papadum	PJVPPPPP
lfish rice	PLOPVPPP
lflake soymilk	PTMPOPPP
lflatbread cottagecheese	PKUPPPPP
lfoo beehoon	PPUPKPPP
lfrappuccino caramel	PNUPNPPP
lfrittata arugula	PSMPPPPP
lfrittata egg	PNUPLPPP
lfrittata potato	NNVPNPPP
lfru raspberry	PMOPTPPP
lga chickennoodle	PMVPMPPP
lgammon egg	PVLPNPPP
lgammon pineapple	PUMPOPPP
lgarlic rice	PLOPUPPP
lgelato pistachio	PKUPPPPP
lgnocchi tomatosauce	PURPJPPP
lgo chocolate	PPSPNPPP
lgow siumai	OTOPOPPP
lgrapefruit sugar	MUOSLPPP
lgreen rice	PUPPKPPP
lgukbap rice	OOVPLPPP
lguksu boiledegg	PVJPPPPP
lgum watermelon	PMTPOPPP
lgumbo rice	PXHPPPPP
lgyro pita	ONSPPPPP
lgyro tzatziki	PKWPNPPP
lgyudon beef	PPUPKPPP
lgyudon rice	PMUPNPPP
lham pineapple	PJPPVPPP
lhash brownsauce	PVKPOPPP
lhash sweetpotato	PMVPMPPP
lheytea tarofreshmilk	PPVPJPPP
lhobnob tea	NVNPNPPP
lhole sausage	OMTPPPPP
lhoneycomb yoajung	UOPPLPPP
lhorlick milk	OKWPOPPP
lhoroyoi peach	PKWPNPPP
lhotdog bun	PNTPNPPP
lhuangfeihong malacrayfish	PPVPJPPP
lhummus carrot	PUOPLPPP
lhummus pepper	PTNPNPPP
lhummus pita	PWNPKPPP
lidli potato	NVLPPPPP
ljagariko jagarikosalad	PPXPHPPP
ljalebi papaya	PSPPMPPP
ljam toast	OMPPUPPP
ljatz frenchoniondip	PUOPLPPP
ljelly grape	PMSPPPPP
ljelly lemon	OLUPPPPP
ljelly skippy	OMVPOPOP
ljerry strawberry	POKPVPPP
lji rice	PVKPPPPP
ljicama mango	PVPPJPPP
ljjigae ramen	ONUPMPPP
ljjigae rice	PVJPPPPP
ljuice apple	PJWPPPPP
ljuice carrot	OJWPPPPP
ljuice ginger	PMVPNPPP
ljuice kale	PLUPPPPP
ljuice orange	PLTPPPPP
ljuice pomegranate	PMTPPPPP
lkachang jelly	PPVPKPPP
lkalguksu chickennoodle	POVPKPPP
lkebab garlicsauce	PMTPOPPP
lkhachapuri bread	MNTPRPPP
lkhichdi rice	POSPOPPP
lkimbap roll	UMPPNPPP
lkimchi tofu	PLNPVPPP
lkombucha ginger	PNTPNPPP
lkongguksu noodle	POUPLPPP
lkorma rice	PULPPPPP
lkronenbourg lager	PNNPTPPP
lkueh beehoonkuehdry	PPTPLPPP
lkueh chaipoh	PKUPPPPP
lkueh coconut	PPUPKPPP
lkulcha chole	PUMPNPPP
llarb stickyrice	PVMPNPPP
llasagna salad	PWOPJPPP
llassi mango	MNVPOPPP
llatte almondmilk	PNSPOPPP
llatte coconutmilk	PLVPOPPP
llatte croissant	SRMPNPPP
llatte espresso	PLTPPPPP
llatte soy	PLVPNPPP
llatte syrup	OTJQRPPP
llatte wholemilk	PMUPNPPP
lleeuwen honeycomb	OLQPUPPP
llemak nasilemakwithchicken	PPKPVPPP
llemon ginger	PLPPTPPP
llentil onion	PSJPSPPP
llentil sourcream	PNWPKPPP
llobster breadstuffing	PLOPUPPP
llontong ricecake	PNUPMPPP
lluwei broccoli	POUPLPPP
lmac macandcheese	PMPPTPPP
lmackerel toast	PWOPJPPP
lmalantou tofu	POLPUPPP
lmamak limauiced	PSMPPPPP
lmango tajin	OUOPLPPP
lmash gravy	PVLPNPPP
lmash oniongravy	PKUPPPPP
lmate kcalmatecheese	PPVPJPPP
lmayonnaise jacketpotato	PLPPTPPP
lmcmuffin hashbrown	RTMNPPPP
lmeal bananaleaf	WMMPOPPP
lmeal fry	PNRPPPPP
lmeal rice	NMVPPPPP
lmeatball marinara	PKOPVPPP
lmeatball meatball	PJVPPPPP
lmeatball spaghetti	PWJPOPPP
lmeatloaf beef	PPLPTPPP
lmee poachedegg	PMTPPPPP
lmee wontonmeedry	PPTPLPPP
lmelt tunameltonrye	PPTPMPPP
lmi baguette	PNUPMPPP
lmi pate	ONVRKPPP
lmian banmiansoup	PPUPKPPP
lmian egg	PLUPOPPP
lmilk banana	PWLPNPPP
lmilk cooky	VPOMNPPP
lmilk milk	OKUPQPPP
lmilk sugar	OSNQOPPP
lmilkshake milk	PMSPPPPP
lmilkshake whippedcream	PJVPPPPP
lmilo milk	PVKPPPPP
lmince minceandpotato	PUPPKPPP
lmini idlivada	PPVPJPPP
lmix raisin	PLUPOPPP
lmomo mayonnaise	OUNPOPPP
lmuesli yogurt	OUNPMPPP
lmuffin butter	NUOPNPPP
lmujadara lentil	PNTPNPPP
lnacho beef	SPLPQPPP
lnacho cheese	PMSPPPPP
lnaengmyeon egg	PLUPPPPP
lnaengmyeon galbi	OUKPPPPP
lneck congeeheiya	UPMPNPPP
lneep potato	PUPPKPPP
lnicoise greenbean	PMSPPPPP
lnoodle basil	PPTPLPPP
lnoodle egg	PWLPMPPP
lnoodle milk	PKUPPPPP
lnoodle noodle	OPWOLPPP
lnoodle radish	PMSPPPPP
lnoodle salad	PKNPVPPP
lo oysteregg	PNUPMPPP
loat almond	PKTPRPPP
loat banana	PMUPOPPP
loat chia	PKUPPPPP
loat egg	PMSPPPPP
loat honey	PMOPTPPP
loat oat	PKWPNPPP
loat oatmilk	PVOPNPOP
loat water	OQUPLPPP
loat whey	PSPPNPPP
loatmeal banana	O[HPOPPP
loatmeal blueberry	PTMPOPPP
loatmeal brownsugar	PPJPVPPP
loatmeal honey	LUNQPPPP
loatmeal soymilk	PLTPPPPP
loatmeal walnut	PULPNPPP
loatmeal water	QJUPOPPP
loatmeal wholemilk	PJXPPPPP
lochazuke greentea	PMTPOPPP
lochazuke rice	PLUPPPPP
loden tomyam	PLWPNPPP
lokonomiyaki cabbage	OLUPPPPP
lomelette avocado	OSNPOPPP
lomelette cheese	PTIPSPPP
lomelette egg	QHVPQPPP
lomelette feta	PUMPNPPP
lomelette ham	PVLPNPPP
lomelette mushroom	PUKPPPPP
lomelette pepper	PLUPPPPP
lomelette toast	OVNRLPPP
lomurice rice	PPKPUPPP
lonigiri kombu	PMTPPPPP
lonigiri rice	PKUPPPPP
lonion creamcheese	PKPPUPPP
lorange sugar	PMNPTPPP
loyster cracker	PMPPTPPP
lpadang begedil	PMUPNPPP
lpadang rendang	PNUPMPPP
lpalmer icedtea	PKVPPPPP
lpancake banana	PJVPPPPP
lpancake blueberry	OXIPPPPP
lpancake lemon	PVLPPPPP
lpancake maplesyrup	OVLPOPPP
lpancake nutella	PWJPPPPP
lpanettone mascarpone	PUKPPPPP
lpani sugar	PLWPMPPP
lpapaya sambar	PMPPSPPP
lparfait berry	PMUPOPPP
lparfait granola	PMTPPPPP
lparfait yogurt	OMWPNPPP
lparmi chip	PVNPLPPP
lpasta chicken	OULPPPPP
lpasta feta	PORPPPPP
lpasta rao	PVNPMPPP
lpasta salad	PJPPVPPP
lpasta tuna	PUKPPPPP
lpav cream	OLVPOPPP
lpav pav	PIWPPPPP
lpeach cream	PSPPMPPP
lpeach juice	OOUPMPPP
lpeanut hogroasted	VONPMPPP
lpecan icedcoffee	PLPPTPPP
lpelau chickenrice	ONVPMPPP
lpenyet rice	NRNSOPPP
lpepero peperoalmond	PPTPLPPP
lpepper rice	PLTPQPPP
lpho noodle	ROLPSPPP
lpho pho	TOMPPPPP
lpie banana	PKVPOPPP
lpie carrot	PUKPPPPP
lpie pastry	PNMPUPPP
lpie pea	PUKPPPPP
lpie scoopofvanilla	PSNPPPPP
lpie tomatosauce	PTNPNPPP
lpierogi friedonion	PTMPPPPP
lpierogi potato	PMSPPPPP
lpineapple vodkaseltzer	PMPPTPPP
lpizza chicken	POUPLPPP
lpizza garlicdip	PUKPPPPP
lpizza margherita	PKTPRPPP
lpizza olive	PLTPPPPP
lpizza pita	PKVPOPPP
lplate rice	PLUPPPPP
lploughman pickledonion	PKUPPPPP
lpng 2vegetable1meat	POVPLPPP
lpok meepokdry	PPTPMPPP
lpoke brownrice	PLUPPPPP
lpoke noodle	PPLPTPPP
lpoke rice	NLUROPPP
lpolenta mushroom	PSMPPPPP
lpopcorn nut	PMOPSPPP
lpork noodle	PPMPSPPP
lpot beef	PPMPSPPP
lpot lamb	MOTPPPPP
lpot porkkimchi	POVPKPPP
lpot sesame	PULPOPPP
lpotato bean	PVKPOPPP
lpotato chip	PLOPUPPP
lpotato gravy	PJPPWPPP
lpotato greenbean	PROPOPPP
lpotato onion	PKPPUPPP
lpotato tuna	PTLPPPPP
lpotato tunamayonnaise	PWKPNPPP
lpoutine fry	PKVPOPPP
lprata fishcurry	PSOPNPPP
lprosciutto melon	PTOPNPPP
lprotein cafelatte	PLRPRPPP
lprotein caramel	PPSPMPPP
lpudding chiaseed	PLTPPPPP
lpudding mango	P\\EPPPPP
lpudding soymilk	PKWPPPPP
lpumpkin feta	PNOPSPPP
lquesadilla flourtortilla	PMSPPPPP
lquesadilla salsa	PVKPOPPP
lquinoa chickpea	PTLPPPPP
lrajma rice	OUOPNPPP
lramen broth	QOKQUPPP
lramen egg	OTNPOPPP
lramen katsu	UOOPMPPP
lramen miso	PNSPOPPP
lramen noodle	MPWPLPPP
lramyeon egg	PWJPPPPP
lratatouille zucchini	PPTPLPPP
lravioli burntbutterandsage	OMUPPPPP
lravioli spinach	PPSPMPPP
lrendang beef	OPSPNPPP
lreuben pickle	PTLPPPPP
lrib rice	PKPPUPPP
lrice blackbean	PROPOPPP
lrice bowl	LPPPQPTP
lrice brownrice	PIWPPPPP
lrice drumstick	OMVPMPPP
lrice eggplant	PLVPOPPP
lrice friedfish	PVKPPPPP
lrice ginger	PVKPOPPP
lrice jerkchickenwithriceandpea	PJPPVPPP
lrice longbean	PLTPPPPP
lrice mango	PMVPMPPP
lrice milk	PKPPVPPP
lrice peanut	PLTPPPPP
lrice pork	PVKPOPPP
lrice raisin	PMOPUPPP
lrice rice	PHUOTPPP
lrice riceomelette	PVPPJPPP
lrice salad	PLPPTPPP
lrice shrimp	OJWPOPPP
lrice stirfry	OTPPMPPP
lrice tofu	RSNPNPPP
lricotta honey	NUMPOPPP
lrisotto mushroom	PJWPOPPP
lrojak youtiao	PKWPNPPP
lroll barbecuesauce	PMTPPPPP
lroll brownrice	PKUPPPPP
lroll cabbage	PIOPWPPP
lroll cream	PPJPVPPP
lroll eggrollkolkatastyle	UPPPKPPP
lroll hotdogbun	PMOPTPPP
lroll paratha	MMWPPPPP
lroll peanutsauce	TTKONPPP
lroll teriyakichicken	PKUPPPPP
lrooibo tea	PMPPTPPP
lroti dal	MTOPPPPP
lruffle cheddar	PMOPTPPP
lryvita cottagecheese	OVLPOPPP
lsalad almond	NRQPOPPP
lsalad arugula	OMUPPPPP
lsalad bacon	POLVPPPP
lsalad bread	OUMRMPPP
lsalad caesarsaladwithchicken	POTPLPPP
lsalad cheese	PPJPUPPP
lsalad cherrytomato	PKUPPPPP
lsalad chickencaesar	POLPTPPP
lsalad chickpea	PMUPNPPP
lsalad crabmeat	PPKPUPPP
lsalad cracker	PVKPPPPP
lsalad croissant	OMMPWPPP
lsalad crouton	OGXSOPPP
lsalad feta	PIYPNPPP
lsalad goatcheese	PLVPPPPP
lsalad halloumi	ONUPOPPP
lsalad mayonnaise	PMRPQPPP
lsalad olive	ONPTOPPP
lsalad oliveoil	PGXPQPPP
lsalad pineapple	PMSPPPPP
lsalad pita	NVLRMPPP
lsalad quinoa	OKWPOPPP
lsalad rice	NRKTPPPP
lsalad romaine	OMVPOPPP
lsalad saladchicken	PVPPJPPP
lsalad salmon	PJWPPPPP
lsalad tuna	PLTPPPPP
lsalmon creamcheese	PKPPVPPP
lsalmon potato	PVNPLPPP
lsalmon quinoa	PSNPOPPP
lsalmon rice	PVOPKPPP
lsalmon salmonandvegetable	PVPPJPPP
lsamgyeopsal lettuce	PULPOPPP
lsandwich biscuit	NONPUPPP
lsandwich bread	PMOPTPPP
lsandwich brownbread	POTPMPPP
lsandwich butter	OKUQPPPP
lsandwich crisp	SUNPKPPP
lsandwich edam	PKUPPPPP
lsandwich ham	PJWPPPPP
lsandwich hulahoop	PTMPPPPP
lsandwich ketchup	PJVPPPPP
lsandwich multigrainbread	PMTPNPPP
lsandwich mustard	RKSPPPPP
lsandwich turkey	NOTPOPPP
lsandwich water	PULPPPPP
lsandwich wholemeal	POTPNPPP
lsangria baconeggandcheese	XNNPMPPP
lsardine cracker	NUMPPPPP
lsardine oliveoil	PNRPPPPP
lsardine toast	OPMPUPPP
lsausage lentil	PROPPPPP
lsausage mash	PSMPPPPP
lscallop chickensalt	PJWPOPPP
lscallop pea	OUNPOPPP
lscampi scampiandchip	PNPPSPPP
lscone jam	PUNPMPPP
lset rice	PGZPOPPP
lset toast	OLVPPPPP
lshabu pork	PLUPNPPP
lshake chocolate	ONUPNPPP
lshake coconutwater	PMSPPPPP
lshake gulamelaka	PNSPPPPP
lshake milk	PKVPOPPP
lshake nonfatmilk	PLTPPPPP
lshake water	PLWPMPPP
lshake whey	PLVPPPPP
lshakshuka egg	PKUPPPPP
lshandy lager	OOUPMPPP
lshaomai stickyrice	TJRPPPPP
lsilverside whitesauce	PVMPMPPP
lsizzle sausage	PLTPPPPP
lskewer tzatziki	MVMPOPPP
lslice baconeggandcheese	PPVPKPPP
lslider beef	ONUPMPPP
lsmoothy almondbutter	PLTPPPPP
lsmoothy banana	PI[PLPPP
lsmoothy berryyogurt	POUPLPPP
lsmoothy boiledegg	PTLPPPPP
lsmoothy collagen	PMSPPPPP
lsmoothy honey	PJVPPPPP
lsmoothy kefir	POQPPPPP
lsmoothy oat	PNUPMPPP
lsmoothy oatmilk	PJUPQPPP
lsmoothy peanutbutter	PLSPQPPP
lsmoothy soymilk	PMSPPPPP
lsmoothy toast	PVMPNPPP
lsmoothy yogurt	PLTPPPPP
lsmore grahamcracker	PMTPOPPP
lsmore marshmallow	PPSPMPPP
lsoba shrimptempura	PTLPPPPP
lsoda sweet	NPTPNPPP
lsorbet lemon	PLUPPPPP
lsotteok skewer	SPPPMPPP
lsoup bowl	JPOPORVP
lsoup bread	PUPOMPPP
lsoup broth	NNURMPPP
lsoup brownrice	PVJPPPPP
lsoup caldodepollo	NLRPTPPP
lsoup carrot	PKVPPPPP
lsoup egg	QNUPMPPP
lsoup fishcake	PLUPOPPP
lsoup meatball	PPLPTPPP
lsoup meesua	PVKPOPPP
lsoup noodle	NLUQPPPP
lsoup rice	OYJPOPPP
lsoup roll	NXMPMPPP
lsoup tomato	MLVPQPPP
lspider softdrink	PNTPOPPP
lsquare princestreetpizza	TPNPNPPP
lstew dumpling	LSOTNPPP
lstew mash	NUMPOPPP
lstew potato	PMUPMPPP
lstick hummus	PTOPMPPP
lstirfry beef	PKVPOPPP
lstirfry broccoli	PKUPPPPP
lstirfry oil	PLTPPPPP
lstirfry rice	OXKPOPPP
lstirfry shrimpnoodle	POVPKPPP
lstirfry vegetable	PNLPVPPP
lstrawberry lemon	PMOPTPPP
lsugar raisin	PTOPMPPP
lsukiyaki rice	NUNPPPPP
lsundae softserve	POTPMPPP
lsupper haddockandchip	PMUPNPPP
lsupper saltandvinegar	PLUPOPPP
lsyrup bacon	PUNPMPPP
ltabbouleh bulgur	PLUPOPPP
ltaco beef	POJPWPPP
ltaco cheese	PKWPNPPP
ltaco corntortilla	PKUPPPPP
ltaco fish	OLUPPPPP
ltaco salsa	POTPNPPP
ltaiyaki custard	NOVPMPPP
ltea egg	TMLPSPPP
ltea fingersandwich	PNUPNPPP
ltea milk	NWLRNPPP
ltea milktea	PNOPSPPP
ltea noodle	UMOPOPPP
ltea sugar	ONMPVPPP
ltea yakult	NOSPPPPP
lteishoku misosoup	PJVPPPPP
lthai ricenoodle	PKTPQPPP
lthali chaa	PTLPPPPP
lthali chapati	PLTPPPPP
lthali dalbhaat	PMUPNPPP
lthali papad	PIWPPPPP
lthali roti	PJVPPPPP
lthali rotli	PJVPPPPP
ltikka mint	PMTPPPPP
ltiramisu ladyfinger	PLTPPPPP
ltiramisu mascarpone	NNUPPPPP
ltkg rawegg	PJVPPPPP
ltkg soysauce	PLTPPPPP
ltoast boiledegg	PTMPPPPP
ltoast butter	QUOPMPPP
ltoast cabbage	PMTPPPPP
ltoast challah	PKUPPPPP
ltoast hovi	PMTPPPPP
ltoast poachedegg	PULPPPPP
ltoast powderedsugar	OWKPPPPP
ltoast ricotta	PSKPRPPP
ltoast sourdough	PKUPPPPP
ltoasty cheddar	PLTPPPPP
ltoasty ham	PKWPNPPP
ltofu rice	PTMPOPPP
ltomato focaccia	PTOPLPPP
ltomato mozzarella	PUJPQPPP
ltonic lime	PKUPPPPP
ltorta milanesa	MMVPPPPP
ltortellini tomatosauce	PMKPXPPP
ltortilla chicken	PSMPPPPP
ltortilla egg	PTNPOPPP
ltteokbokki ricecake	PJSPSPPP
ltuan youtiao	OLXPMPPP
ltuna mayonnaise	OVLQNPPP
lturkey stuffing	PSNPPPPP
ludon curry	POTPMPPP
lundhiyu puri	PSMPPPPP
lup toast	PLTPOPPP
lupma pea	PKUPPPPP
luttapam sambar	PTPPLPPP
lvada sweet	NXKPOPPP
lvegetable carrot	POMPTPPP
lvegetable gravy	OLOPUPPP
lvegetable rice	PMOPTPPP
lwaffle peanutbutter	PWMPLPPP
lwaffle strawberry	PWIPPPPP
lwaffle syrup	PVKPPPPP
lwasabi pea	PIPPWPPP
lwater banana	PTMPPPPP
lwater cracker	PLPPTPPP
lwater cucumber	PNTPNPPP
lwedge wedgewithsourcreamandsweetchili	PUOPLPPP
lweetabix skyr	PJVPPPPP
lwhey milk	PPLPTPPP
lwhite egg	PXIPPPPP
lwing wingandchip	PVPPJPPP
lwingstop lemonpepper	PNUPMPPP
lwrap apple	QTLPPPPP
lwrap avocado	PKUPPPPP
lwrap bacon	LOOVOPPP
lwrap duckpancake	POUPLPPP
lwrap egg	PMTPOPPP
lwrap hummus	PJVPPPPP
lwrap lettuce	OMVOPPPP
lyogurt banana	SVIPOPPP
lyogurt granola	MVMSNPPP
lyogurt mango	PLRPRPPP
lyogurt muesli	OTOPNPPP
lytf ytfdry	PPUPKPPP
lzenzai mochi	PJVPPPPP
lzero lemon	PNUPMPPP
lzosui egg	PLUPOPPP
l\u4e24\u9938\u996d \u5495\u565c\u8089	POUPLPPP
l\u6392\u9aa8\u4fbf\u5f53 rice	PKTPQPPP
l\u9ec4\u7116\u9e21\u7c73\u996d rice	PNTPNPPP
malcohol baconeggandcheese	XNNPMPPP
malcohol bitter	PPSPMPPP
malcohol champagne	OOVPMPPP
malcohol cheese	PWLPNPPP
malcohol chocolate	SOSPKPPP
malcohol coffee	PLTPPPPP
malcohol crisp	LXOPNPPP
malcohol date	UOMPPPPP
malcohol grapefruit	OLZPJPPP
malcohol lager	NNUPOPPP
malcohol lemonade	OKUOQPPP
malcohol lime	PMTPPPPP
malcohol olive	NVMPOPPP
malcohol peach	OKXPOPPP
malcohol pineapple	PJVPPPPP
malcohol porkscratching	PULPOPPP
malcohol sugar	PLYPKPPP
malcohol tequila	RNUOLPPP
malcohol vodka	PKWPNPPP
malcohol water	PMMPUPPP
malcohol whiskey	PMWPLPPP
mbean egg	PVLPNPPP
mbean firmtofu	PKUPPPPP
mbean onion	PUIPSPPP
mbean pepper	PLUPPPPP
mbean rice	PWMPLPPP
mbean snappot	VLPPMPPP
mbean sourcream	PNWPKPPP
mbean sweetpotatooatmeal	PTPPMPPP
mbean tahini	PWJPOPPP
mbean toast	PVNPLPPP
mbean tofu	PKQPTPPP
mbread apricot	PULPOPPP
mbread avocado	PXKPMPPP
mbread batter	WOMPMPPP
mbread breadbutter	PSPPMPPP
mbread butter	NZNQJPPP
mbread cabbage	PHRPVPPP
mbread chickenmayonnaise	POUPLPPP
mbread chole	PUMPNPPP
mbread chutney	OTNPOPPP
mbread cottagecheese	PMSPPPPP
mbread creamcheese	RVNOLPPP
mbread curd	PVKPOPPP
mbread dahi	PVKPOPPP
mbread dal	MVNPPPPP
mbread egg	PYKPLPPP
mbread eggroasted	PTOPMPPP
mbread fishcurry	PSOPNPPP
mbread hotdogbun	PMOPTPPP
mbread multigrain	NOWPMPPP
mbread oliveoil	PWLPOPPP
mbread orange	WOKPOPPP
mbread peanutbutter	PYLPKPPP
mbread pesto	PNVPLPPP
mbread raisin	PLMPWPPP
mbread ricotta	PULPOPPP
mbread rotibakarkaya	PPTPLPPP
mbread salad	QQTPKPPP
mbread soymilk	PVMPMPPP
mbread tofu	PTJPRPPP
mbread tomato	OVSPIPPP
mcafe 2%milk	PLXPLPPP
mcafe almondmilk	PLWPNPPP
mcafe bagel	PUOPKPPP
mcafe banana	PWNPKPPP
mcafe bean	SNHOWPPP
mcafe biscotti	MUOPOPPP
mcafe coconutmilk	PLVPOPPP
mcafe coffee	QLSPQPPP
mcafe condensedmilk	OMUPOPPP
mcafe cream	NVKTMPPP
mcafe croissant	STMPMPPP
mcafe decaf	NOQOUOOP
mcafe egg	TNLPSPPP
mcafe espresso	OKVPOPPP
mcafe fairlife	PLVPPPPP
mcafe ginger	UMQPNPPP
mcafe hazelnut	PNXPKPPP
mcafe honey	QVKPNPPP
mcafe icedtea	PKVPPPPP
mcafe latte	ONNPUPPP
mcafe marshmallow	MVJSOPPP
mcafe milktea	PLTPPPPP
mcafe morningset	TNPPNPPP
mcafe nondairymilk	PNNPTPPP
mcafe noodle	UMNPPPPP
mcafe oat	OJRPUPPP
mcafe pear	NTNPPPPP
mcafe plum	PRSPKPPP
mcafe soy	PG\\PMPPP
mcafe sugar	NOJSWPPP
mcafe tea	TMMOSPPP
mcafe wholemilk	PMWPNPPP
mcafe yakult	NOSPPPPP
mcafe \u73cd\u73e0	PTMPOPPP
mcereal 2%milk	PTMPPPPP
mcereal almond	PKQPTPPP
mcereal almondmilk	PWMPMPPP
mcereal biscuit	VMMPOPPP
mcereal brownsugar	PPJPVPPP
mcereal egg	PMSPPPPP
mcereal greekyogurt	PVLPNPPP
mcereal honey	MTMQRPPP
mcereal kimchi	PVKPOPPP
mcereal maple	PJXPNPPP
mcereal milk	PVQPJPOP
mcereal mushroom	PSMPPPPP
mcereal nonfatmilk	PXJPOPPP
mcereal oat	PIXPOPPP
mcereal oatmilk	PXJPNPPP
mcereal raspberry	MVNPOPPP
mcereal semiskimmed	OVNPMPPP
mcereal skyr	PJVPPPPP
mcereal vegetable	PMTPOPPP
mcereal walnut	PULPNPPP
mcereal water	PLTPPPPP
mcereal whey	PSPPNPPP
mcheese baguette	PSMPPPPP
mcheese basil	OSNPPPPP
mcheese cheddar	PSRPKPPP
mcheese cottagecheese	PMNPUPPP
mcheese cracker	PWOPKPPP
mcheese cucumber	PVMPMPPP
mcheese dip	PNOPSPPP
mcheese olive	PTNPNPPP
mcheese peach	PTNPNPPP
mcheese pineapple	PVMPNPPP
mcheese quinoasalad	PNPPRPPP
mcheese roastedvegetable	PKPPUPPP
mcheese rye	OLOPVPPP
mcheese salad	PJPPVPPP
mcheese strawberry	PLOPUPPP
mcheese tea	RQPPMPPP
mcheese tomato	PULPOPPP
mcured apple	PUOPLPPP
mcured avocado	PJPPVPPP
mcured egg	PYHPOPPP
mcured lentil	PROPPPPP
mcured mash	PSMPPPPP
mcured melon	PTOPNPPP
mcured pasta	PLPPUPPP
mdish 1meat2vegetable	PMXPLPPP
mdish 2vegetable1meat	PMYPJPPP
mdish amtibhaat	PUPPLPPP
mdish apple	USJPNPPP
mdish arugula	PVKPOPPP
mdish ayam	PNMPVPPP
mdish baguette	PNMPUPPP
mdish banana	PTNPOPPP
mdish bananaleaf	WMMPOPPP
mdish basil	PQJPUPPP
mdish bean	QITPSPPP
mdish beancurry	PMSPPPPP
mdish beef	OMPPUPPP
mdish beehoonkuehdry	PPTPLPPP
mdish berry	UPLPPPPP
mdish bhaji	PKRPTPPP
mdish blackbean	PNSPPPPP
mdish boiledegg	PLTPPPPP
mdish broth	POLPUPPP
mdish brownrice	POTPOPPP
mdish burntbutterandsage	OMUPPPPP
mdish burrito	PNMPVPPP
mdish butter	NTSPLPPP
mdish butterchickenrice	PVPPJPPP
mdish cabbage	OIWPRPPP
mdish caesarsaladwithchicken	POTPLPPP
mdish carnita	POUPMPPP
mdish cashew	PLXPLPPP
mdish casserole	MMTPSPPP
mdish cauliflower	OOWPKPPP
mdish chaa	PTLPPPPP
mdish chaipoh	PJUPQPPP
mdish chawal	NVNPNPPP
mdish chawanmushi	PULPPPPP
mdish chicken	PJSPSPPP
mdish chickencaesar	POLPUPPP
mdish chickencurryandrice	PSPPMPPP
mdish chickengyro	PPWPIPPP
mdish chickenoverrice	PLLPXPPP
mdish chickenrice	PRUPIPPP
mdish chickenwing	PUNPMPPP
mdish chickpea	OIYPOPPP
mdish chinesesausage	PLUPPPPP
mdish chole	PKUPPPPP
mdish cilantro	MLUTNPPP
mdish clementine	WKOPPPPP
mdish coconutchutney	PSNPOPPP
mdish coconutwater	PTLPPPPP
mdish corn	PUNPNPPP
mdish cornbread	PTNPNPPP
mdish corntortilla	PKUPPPPP
mdish crabmeat	PPLPTPPP
mdish cucumber	LPVPNPPP
mdish curryrice	PTPPLPPP
mdish dahi	NUNPOPPP
mdish dal	RIWPNPPP
mdish dalbhaat	PRTPJPPP
mdish dietcoke	PLUPPPPP
mdish duckpancake	PNUPLPPP
mdish dumpling	MRKSSPPP
mdish edamame	PVMPMPPP
mdish egg	MKVRQPPP
mdish eggfriedrice	PWOPJPPP
mdish eggplant	PMTPPPPP
mdish eggrice	PMWPLPPP
mdish fafdajalebi	PTPPLPPP
mdish feta	PLUPPPPP
mdish fingersandwich	PNUPNPPP
mdish fishandchip	PNPPSPPP
mdish flourtortilla	PKUPPPPP
mdish friedegg	PVLPOPPP
mdish friedfish	PVHRPPPP
mdish fry	PNUPNPPP
mdish gammoneggandchip	PWPPIPPP
mdish garlic	OSRPLPPP
mdish garlicbread	PXKPNPPP
mdish garlicdip	PVKPOPPP
mdish ginger	PVMPNPPP
mdish glassnoodle	OJZPOPPP
mdish glutinousrice	PNRPPPPP
mdish goatcheese	PKUPPPPP
mdish gochujang	PLVPNPPP
mdish gravy	SMOPSPPP
mdish green	OPTPOPPP
mdish guacamole	RQQPLPPP
mdish haddockandchip	PMUPNPPP
mdish harissa	OMVPNPPP
mdish herb	OMVPNPPP
mdish hovi	PMTPPPPP
mdish icecream	PNMPUPPP
mdish italiandressing	POUPLPPP
mdish jacketpotato	PLPPTPPP
mdish jasminerice	PVLPNPPP
mdish jeerarice	PWJPOPPP
mdish jerkchickenwithriceandpea	PMPPTPPP
mdish kale	QLTPOPPP
mdish kombu	PMTPPPPP
mdish kombucha	PROPOPPP
mdish lamb	PNWPKPPP
mdish lapcheong	PLTPPPPP
mdish lemongrass	PLTPPPPP
mdish lentil	PIZPMPPP
mdish limauiced	PSMPPPPP
mdish longbean	PKUPQPPP
mdish lotusroot	PMSPPPPP
mdish lunchbox	TOOPNPPP
mdish luncheonmeat	PVKPPPPP
mdish margherita	PKSPSPPP
mdish marinara	PNNPUPPP
mdish mattha	PULPOPPP
mdish meepokdry	PPTPMPPP
mdish milktea	PNOPSPPP
mdish minceandpotato	PUPPKPPP
mdish mixedvegetable	PNRPPPPP
mdish moongdal	PLSPQPPP
mdish mozzarella	OOQPRPPP
mdish mushroom	ODZRQPPP
mdish mushroomtoast	PSSPJPPP
mdish mutton	PPTPMPPP
mdish naan	PWKPOPPP
mdish nasibiryanichicken	PPUPKPPP
mdish nasibiryanimutton	PPTPLPPP
mdish nasilemakwithchicken	PPKPVPPP
mdish nigiri	PMSPPPPP
mdish olive	RMOSOPPP
mdish onion	OMXQJPPP
mdish onionchutney	PPTPLPPP
mdish oniongravy	PKWPNPPP
mdish papaya	PSPPMPPP
mdish parmesan	NYMPLPPP
mdish passata	PKUPPPPP
mdish pea	OSRPLPPP
mdish peanutsauce	SVIPNPPP
mdish pepper	ONXPKPPP
mdish pepperandonion	PMVPNPPP
mdish pepperoni	PJSPSPPP
mdish pineapple	NNWPMPPP
mdish pita	PNSPOPPP
mdish poachedegg	PMSPPPPP
mdish pork	MM]PJPPP
mdish porkchoprice	PRSPJPPP
mdish porkkimchi	POVPKPPP
mdish porkmince	PJVPPPPP
mdish potato	LF]QPPPP
mdish potatobhaji	PMSPQPPP
mdish princestreetpizza	TPNPNPPP
mdish prosciutto	PLVPNPPP
mdish raita	OVLQOPPP
mdish ramen	QMNPUPPP
mdish rasam	PLUPOPPP
mdish rendang	PNVPLPPP
mdish rice	ONSQPPPP
mdish ricebowl	SLKPWPPP
mdish ricecake	PIWPPPPP
mdish ricenoodle	PLPPSPPP
mdish riceomelette	PVPPJPPP
mdish ricotta	OJZPMPPP
mdish roastedduckcharsiurice	PWPPIPPP
mdish roll	XKOOOPPP
mdish rotli	PLTPPPPP
mdish sagu	PWNPLPPP
mdish salad	QWJNOPPP
mdish salmon	OMWPNPPP
mdish salmonandvegetable	PVPPJPPP
mdish salsa	PMTPPPPP
mdish salt	RRMPPPPP
mdish saltandvinegar	PLUPOPPP
mdish sambar	OVNPNPPP
mdish sauce	ROLNUPPP
mdish sausage	NNXOMPPP
mdish scampiandchip	PNPPSPPP
mdish scrambledeggrice	PVPPJPPP
mdish sesame	PUMPOPPP
mdish sesameoil	PJVPPPPP
mdish shrimp	OIXPQPPP
mdish shrimpcracker	PULPOPPP
mdish shrimpnoodle	POVPKPPP
mdish sidesalad	OYKPNPPP
mdish skewer	VPPPJPPP
mdish soba	PJXPOPPP
mdish soup	NNPPTPPP
mdish soy	PVMPMPPP
mdish soymilk	PYHPPPPP
mdish spaghetti	OMVPOPPP
mdish spam	SKVOMPPP
mdish spice	WNMPNPPP
mdish spinach	NIZPPPPP
mdish steamedegg	PKUPPPPP
mdish steamedricecake	PKUPPPPP
mdish stirfry	VLNPPPPP
mdish stuffing	TLTPLPPP
mdish sugar	QQHPUPPP
mdish sundae	PTPPLPPP
mdish sweetpotato	PJVPPPPP
mdish sweetsauce	PLVPOPPP
mdish tahini	PKWPNPPP
mdish tea	SNSPLPPP
mdish tempeh	PNTPOPPP
mdish toast	ONYPKPPP
mdish tofu	OKXPNPPP
mdish tomyam	PLWPNPPP
mdish tortilla	PKTROPPP
mdish tostada	PLUPPPPP
mdish tuna	OJVNSPPP
mdish tunamayonnaise	PIWPPPPP
mdish ume	OMUPOPPP
mdish vegetable	RIXPNPPP
mdish vegetablecurrywithrice	PLOPVPPP
mdish vinegar	MQWPKPPP
mdish wedgewithsourcreamandsweetchili	PWOPKPPP
mdish whiterice	PULPOPPP
mdish whitesauce	PLVPNPPP
mdish wholemealspaghetti	PTMPPPPP
mdish wingandchip	PVPPJPPP
mdish wontonmeedry	PPTPLPPP
mdish yogurt	PURPJPPP
mdish youtiao	OJ[PLPPP
mdish ytfdry	PPUPKPPP
mdish zichar	WMOPNPPP
mdish \u5495\u565c\u8089	POUPLPPP
mdrink apple	PJTPTPPP
mdrink carrot	OJWPPPPP
mdrink coconut	PNVPLPPP
mdrink cracker	PLPPTPPP
mdrink cucumber	PLWPNPPP
mdrink egg	SMOMTPPP
mdrink ginger	PLUPOPPP
mdrink juice	PPMPSPPP
mdrink kale	PLUPPPPP
mdrink orange	PJWPOPPP
mdrink pomegranate	PLUPOPPP
mdrink raspberry	PLOPVPPP
mdrink salt	PPJPVPPP
mdrink strawberry	PLMPWPPP
mdrink sugar	QJVQMPPP
mdrink sweet	POTPMPPP
mdrink watermelon	PNXPLPPP
megg arugula	PUMPNPPP
megg avocado	OVLPOPPP
megg baconeggandcheese	PPVPKPPP
megg butter	QLSPPPPP
megg cheese	QRIPUPPP
megg cottagecheese	PMSPPPPP
megg egg	QD\\POPPP
megg feta	PWLPMPPP
megg halloumi	OUNPOPPP
megg ham	OSMRNPPP
megg hollandaise	LMYOPPPP
megg italiandressing	PPMPSPPP
megg milk	PKVPNPPP
megg mushroom	PUKPPPPP
megg onion	PLUPPPPP
megg pav	PUKPPPPP
megg poachedegg	PIWPPPPP
megg porkcongee	PLOPUPPP
megg salmon	PKUPQPPP
megg sourdough	OXLPMPPP
megg soymilk	PTNPNPPP
megg spinach	PTJPSPPP
megg toast	MWLRNPPP
mfat marmite	PTPPLPPP
mfat pav	PKTPQPPP
mfat shrimp	PONPSPPP
mfish avocado	PLPPUPPP
mfish basil	PMOPUPPP
mfish breadstuffing	PLOPUPPP
mfish brownrice	PYJPNPPP
mfish cabbage	PROPPPPP
mfish chip	PYMPJPPP
mfish cracker	NRMPSPPP
mfish egg	PUKPPPPP
mfish greeksalad	PUOPLPPP
mfish lemon	OQJPVPPP
mfish lentil	OTKPRPPP
mfish mayonnaise	OPMQSPPP
mfish papadum	PJVPPPPP
mfish pea	OVMPOPPP
mfish potato	QVLPNPPP
mfish quinoa	PTNPNPPP
mfish rice	QXMOKPPP
mfish salad	PITPRPPP
mfish shrimp	PJXPNPPP
mfish soba	PUMPNPPP
mfish sweetpotato	PUNPLPPP
mfish toast	OVMPOPPP
mfruit almond	OUMPOPPP
mfruit almondbutter	PWMPMPPP
mfruit blueberry	PRQPMPPP
mfruit cheddar	PWMPMPPP
mfruit cheese	PWMPLPPP
mfruit chia	PUKPPPPP
mfruit cinnamon	NOQPSPPP
mfruit coconut	PLOPUPPP
mfruit coconutwater	PROPOPPP
mfruit cottagecheese	PTPPMPPP
mfruit fruit	VNNPNPPP
mfruit ginger	PKOPWPPP
mfruit green	PSSPJPPP
mfruit greentea	PJPPVPPP
mfruit guava	OLRPSPPP
mfruit honey	OWLPMPPP
mfruit icecream	QVMPNPPP
mfruit jam	TIPMVPPP
mfruit juice	PKSORPPP
mfruit kiwi	PXMPLPPP
mfruit latte	PVOPJPPP
mfruit lime	OMMPWPPP
mfruit mango	QJQPTPPP
mfruit nut	SLPPRPPP
mfruit oat	PUJPQPPP
mfruit oatlatte	PTPPLPPP
mfruit oatmeal	TMMPRPPP
mfruit orange	QSOPMPPP
mfruit peanutbutter	OXIPQPPP
mfruit prosciutto	PVKPOPPP
mfruit raspberry	TLPPOPPP
mfruit salad	PLPPTPPP
mfruit salsa	QJPPVPPP
mfruit sambar	PMPPSPPP
mfruit seed	QNSPNPPP
mfruit soda	PMPPTPPP
mfruit sugar	NTORNPPP
mfruit tajin	OUOPMPPP
mfruit tea	PMOPUPPP
mfruit vodkaseltzer	PMPPTPPP
mfruit yogurt	NYKPNPPP
mgrain bowl	LPPPPPUP
mgrain carrot	PNNPTPPP
mgrain chicken	QTKPOPPP
mgrain chickpea	PTLPPPPP
mgrain edamame	PSPPMPPP
mgrain egg	PTOPMPPP
mgrain granola	PLTPPPPP
mgrain honey	PMRPQPPP
mgrain lettuce	NTQPNPPP
mgrain milk	PMNPUPPP
mgrain mushroomsauce	PJOPVPPP
mgrain pesto	RYIPMPPP
mgrain pickle	PRNPPPPP
mgrain raisin	PMOPUPPP
mgrain rao	PVNPMPPP
mgrain rendangayam	PUOPMPPP
mgrain rice	PKTSNPPP
mgrain roastedvegetable	PUNPNPPP
mgrain salad	PJPPVPPP
mgrain salsa	PQNPRPPP
mgrain sauce	PQPSKPPP
mgrain shrimp	QSOPMPPP
mgrain soup	PLPPUPPP
mgrain spinach	PSKPRPPP
mgrain tuna	PWKPNPPP
mgrain vegetable	PPMPTPPP
mmeat apple	PLLPXPPP
mmeat applesauce	PULPOPPP
mmeat avocado	PLPPTPPP
mmeat bacon	PLOPVPPP
mmeat basil	PIXPPPPP
mmeat butter	PTNPNPPP
mmeat cabbage	PUNPMPPP
mmeat carrot	PUQPKPPP
mmeat cheese	PKQPTPPP
mmeat chicken	PNMPUPPP
mmeat chip	PVNPLPPP
mmeat congeeheiya	UPMPNPPP
mmeat demiglace	PKVPPPPP
mmeat drumstick	PNNPUPPP
mmeat edamame	PVOPKPPP
mmeat egg	PVLPOPPP
mmeat garlicbutter	OJWPPPPP
mmeat kimchi	PVNPLPPP
mmeat lettuce	PSOPOPPP
mmeat mash	OVLPOPPP
mmeat mushroomsauce	PUOPMPPP
mmeat noodle	PNMPUPPP
mmeat pancake	PTLPPPPP
mmeat pasta	PSOPNPPP
mmeat pea	OXNPKPPP
mmeat pear	PNTPOPPP
mmeat pepper	PKMPXPPP
mmeat pesto	PMOPTPPP
mmeat polenta	OTNPPPPP
mmeat pork	PNPPRPPP
mmeat potato	QWHNQPPP
mmeat rice	NRJQVPPP
mmeat roti	PWPPIPPP
mmeat salad	PXOPIPPP
mmeat saladchicken	PVPPJPPP
mmeat spicyrice	PWKPNPPP
mmeat spinach	PLOPUPPP
mmeat stuffing	PTMPPPPP
mmeat sweetpotato	PUMPNPPP
mmeat tabouli	PUNPMPPP
mmeat tomato	PIQPVPPP
mmeat vegetable	PNLPVPPP
mmeat whitesauce	PVMPMPPP
mmeat wing	UNOPOPPP
mmeat wrap	TOOPNPPP
mmilk banana	PWNPKPPP
mmilk cooky	VPOMNPPP
mmilk flatwhite	PNPPSPPP
mmilk oatmilk	PUPPNPOP
mmilk sugar	OSNQOPPP
mnut almond	OJQPVPPP
mnut banana	QOMPSPPP
mnut brownsugar	PTOPMPPP
mnut chocolate	PKNPXPPP
mnut crisp	UMPPOPPP
mnut dryroasted	PLTPPPPP
mnut greentea	OXOPJPPP
mnut hogroasted	VONPMPPP
mnut icedcoffee	PLPPTPPP
mnut milk	PKOPWPPP
mnut raisin	PNUPMPPP
mnut rice	PKPPVPPP
mnut stirfry	PLPPTPPP
mnut toast	NNOPVPPP
mpotato bean	P[KPKPPP
mpotato cheese	PKOPVPPP
mpotato chickensalt	PJWPOPPP
mpotato onion	PKSPSPPP
mpotato sourcream	PSMSNPPP
mpotato tunamayonnaise	PUMPNPPP
mpowder milk	POLPTPPP
mpowder nonfatmilk	PSMPPPPP
mpowder oatmilk	PVLPOPPP
msandwich apple	PXHPOPPP
msandwich arugula	PLTPPPPP
msandwich avocado	RC]PNPPP
msandwich bacon	LNVTLPPP
msandwich baguette	PMXPLPPP
msandwich barbecuesauce	PMTPPPPP
msandwich batatavada	PJVPPPPP
msandwich beef	QOUOLPPP
msandwich beet	OMTQPPPP
msandwich biscuit	MLVPQPPP
msandwich blackbean	OMTPPPPP
msandwich bluecheese	PLTPPPPP
msandwich boiledegg	PUKPPPPP
msandwich bread	QKSPQPPP
msandwich brownbread	POTPMPPP
msandwich bun	NKUPRPPP
msandwich burgerwithcheese	PNVPLPPP
msandwich burgerwiththelot	POLPVPPP
msandwich butter	OIXQNPPP
msandwich cheddar	PHXPPPPP
msandwich chicken	QIXPNPPP
msandwich choppedcheeseonasub	PPTPMPPP
msandwich corn	PTQPLPPP
msandwich cornonthecob	PTLPPPPP
msandwich crisp	RVOPJPPP
msandwich croissant	KMVPQPPP
msandwich dietcoke	PTMPPPPP
msandwich edam	PKUPPPPP
msandwich egg	NFYPSPPP
msandwich eggrollkolkatastyle	UPPPKPPP
msandwich fry	P[JOLPPP
msandwich garlicsauce	OIXQOPPP
msandwich grape	OPUPMPPP
msandwich green	ROLPTPPP
msandwich gruyere	PMUPNPPP
msandwich ham	PE[PQPPP
msandwich hashbrown	RTMNPPPP
msandwich hulahoop	PTMPPPPP
msandwich hummus	PMWPLPPP
msandwich lettuce	NJ[ONPPP
msandwich lettucewrap	PKUPPPPP
msandwich milk	NSOPPPPP
msandwich multigrain	OOYPJPPP
msandwich multigrainbread	PMTPNPPP
msandwich mustard	PMUPNPPP
msandwich onion	NHWUNPPP
msandwich pav	PMSPPPPP
msandwich peanutbutter	OLUPPPPP
msandwich pita	OMSPQPPP
msandwich poachedegg	PSMPPPPP
msandwich pork	POLPUPPP
msandwich porkroll	VPLPNPPP
msandwich rasherofbacon	OJVPQPPP
msandwich roastedpepper	PMTPPPPP
msandwich rye	PMUPOPPP
msandwich skippy	OMWOOOOO
msandwich smallfry	OXLPOOOP
msandwich sourdough	OJZPNPPP
msandwich sub	OLUPRPPP
msandwich sweetpotatofry	PUKPPPPP
msandwich tastycheese	ONTOPPPP
msandwich toast	PKSPRPPP
msandwich tofu	PQLPSPPP
msandwich tomato	RKUQMPPP
msandwich tomatosoup	PXKPMPPP
msandwich tunameltonrye	PPTPMPPP
msandwich turkey	NNUPOPPP
msandwich tzatziki	PKWPNPPP
msandwich water	QWIPOPPP
msandwich whitebread	OKQPUPPP
msandwich wholemeal	NNWPMPPP
msauce carrot	PWNPLPPP
msauce coffee	OTPPNPPP
msauce cucumber	OUPPLPPP
msauce lemon	PSMPPPPP
msauce onion	PIPPWPPP
msauce pea	PKPPUPPP
msauce pepper	NWNPLPPP
msauce pita	PXNPKPPP
msauce sugar	OTOPNPPP
msauce whitesauce	PJOPXPPP
mshake almondbutter	PIVPPPPP
mshake banana	OIZPOPPP
mshake berryyogurt	POUPLPPP
mshake boiledegg	PTLPPPPP
mshake cafelatte	PLUPOPPP
mshake cocoa	PNVPLPPP
mshake coconutwater	PKTPRPPP
mshake coffeemilk	PTPPLPPP
mshake collagen	PMSPPPPP
mshake date	NLVPPPPP
mshake gulamelaka	PNSPPPPP
mshake honey	PJVPPPPP
mshake ice	ONTPOPPP
mshake juice	VPMPMPPP
mshake kefir	POQPPPPP
mshake milk	PLUPPPPP
mshake nonfatmilk	PJVPPPPP
mshake oat	PMVPMPPP
mshake oatmilk	PIWPQPPP
mshake peanutbutter	OIVPRPPP
mshake scoopofvanilla	PKUPPPPP
mshake softdrink	PNTPOPPP
mshake soymilk	PJVPPPPP
mshake strawberry	PKVPOPPP
mshake toast	PVLPNPPP
mshake vanillaicecream	PKVPOPPP
mshake water	RIWPNPPP
mshake whey	PHWPRPPP
mshake yogurt	PLTPPPPP
msnack avocado	PXKPNPPP
msnack caramel	MMUPPPPP
msnack cheddar	PMOPTPPP
msnack cheese	RQROLPPP
msnack chip	PMMPWPPP
msnack chocolate	PUMPNPPP
msnack cottagecheese	OXKPNPPP
msnack creamcheese	PULPOPPP
msnack frenchoniondip	PUOPLPPP
msnack ham	PSKPRPPP
msnack hummus	PULPOPPP
msnack jagarikosalad	PPXPHPPP
msnack jam	OVLPOPPP
msnack nut	PMOPTPPP
msnack peanut	PUMPNPPP
msnack peanutbutter	TPONPPPP
msnack ricecake	PLOPUPPP
msnack salsa	OWIPQPPP
msnack shrimp	PTOPNPPP
msnack sourcream	PIOPXPPP
msnack tuna	PULPOPPP
msoup apple	ULQPMPPP
msoup avocado	PTLPPPPP
msoup ayam	PNLPVPPP
msoup banmiansoup	PPUPKPPP
msoup bean	OMVPNPPP
msoup beef	ONWPLPPP
msoup begedil	PUKPPPPP
msoup bowl	MOOOOQUR
msoup bread	PUOONPPP
msoup brownrice	PYIPOPPP
msoup caldodepollo	NLRPTPPP
msoup carrot	PKVPOPPP
msoup cherry	WMLPPPPP
msoup chicken	NQWPJPPP
msoup chickennoodle	PM[PHPPP
msoup cilantro	ORLQRPPP
msoup clam	PJWPOPPP
msoup cod	PMTPPPPP
msoup corn	PLUPPPPP
msoup cream	PNTPNPPP
msoup eggnoodle	PIWPQPPP
msoup fishcake	PLWPNPPP
msoup friedtofu	PRKPSPPP
msoup gravy	MPKSUPPP
msoup jangjorim	PWIPPPPP
msoup katsu	WONPMPPP
msoup kimchi	PTJPRPPP
msoup meekia	PKTPQPPP
msoup meesua	PVJPPPPP
msoup miso	PNSPOPPP
msoup nasiimpit	PLTPPPPP
msoup pho	TOMPPPPP
msoup pork	OLXPMPPP
msoup potato	PIZPNPPP
msoup radish	PLVPOPPP
msoup ramen	ONUPMPPP
msoup rice	LaJQHPPP
msoup ricenoodle	PIVPQPPP
msoup roll	MZMPMPPP
msoup seaweed	NMUPPPPP
msoup seed	PPLPTPPP
msoup shrimp	OMVPNPPP
msoup somen	PLVPNPPP
msoup soup	XNMRLPPP
msoup sourcream	PWJPOPPP
msoup spice	ONVPMPPP
msoup store	VLNPPPPP
msoup tendon	PLTPQPPP
msoup tofu	ONZPIPPP
msoup tofupuff	PLTPPPPP
msoup tomato	PLTPPPPP
msoup tomatosoup	PKWPNPPP
msoup vegetable	MQTONPPP
mspice chicken	PNMPVPPP
mspice rice	PLOPVPPP
mspice tea	OLOPUPPP
msugar bacon	PUNPMPPP
msugar butter	OLOQUPPP
msugar cannedpeach	PTMPOPPP
msugar raisin	PTOPMPPP
msugar tea	PSPPMPPP
msugar toast	OKPPWPPP
msugar yoajung	UOPPLPPP
msweet almond	PNTPNPPP
msweet almondbutter	PJSPSPPP
msweet almondmilk	PJVPPPPP
msweet anko	OMWPNPPP
msweet apricot	MPVPMPPP
msweet bacon	STKMQPPP
msweet banana	OJTPSPPP
msweet barebelloreo	PPTPLPPP
msweet birthdaycake	OMUPPPPP
msweet biscoff	LPTPPPPP
msweet blueberrymuffin	PNRPPPPP
msweet brew	PMPPSPPP
msweet brioch	PLVPNPPP
msweet brownsugar	PKXPNPPP
msweet browny	PMKPXPPP
msweet butter	OWNPMPPP
msweet cake	PMLPVPPP
msweet candy	MOOPUPPP
msweet challah	PKUPPPPP
msweet cheddar	QUKPOPPP
msweet cheese	POUPMPPP
msweet cherry	QPLPSPPP
msweet chiaseed	PLTPPPPP
msweet chip	PLPPUPPP
msweet chocolate	OLRPTPPP
msweet chocolateicing	PMOPTPPP
msweet cocoa	OMTPQPPP
msweet cooky	MSLPTPPP
msweet creamtea	PUPPKPPP
msweet crisp	ONNPUPPP
msweet custard	MSSQKPPP
msweet egg	PD]PPPPP
msweet frappuccino	PLPPUPPP
msweet frozenyogurt	PONPTPPP
msweet fruit	PMNPUPPP
msweet ginger	SQJPRPPP
msweet grahamcracker	PMTPOPPP
msweet jelly	POVPKPPP
msweet kcalmatecheese	PPVPJPPP
msweet ladyfinger	PLTPPPPP
msweet lentil	PNNPSPPP
msweet mango	PSQPMPPP
msweet maplesyrup	OWLPOPPP
msweet marshmallow	ONWPKPPP
msweet matcha	PNTPMPPP
msweet meringue	NMVPOPPP
msweet milk	STMONPPP
msweet peanutbutter	ONSPPPPP
msweet peanutbuttercup	PPTPMPPP
msweet peperoalmond	PPTPLPPP
msweet pistachio	NKYPMPPP
msweet raisin	PLQPSPPP
msweet redbean	POUPLPPP
msweet rice	PLMPWPPP
msweet sauce	PPUPLPPP
msweet sconewithclottedcreamandjam	OZNPIPPP
msweet scoopofvanilla	PUMPOPPP
msweet softserve	POTPMPPP
msweet soymilk	PKVPPPPP
msweet stickyrice	PKVPPPPP
msweet sweetpotato	PJWPOPPP
msweet taro	PLVPOPPP
msweet tea	JUNPTPPP
msweet toffee	OMTPOPPP
msweet walnut	OLUPQPPP
msweet whitechocolate	POVPLPPP
msweet wintermelon	NNTPPPPP
msweet yam	PMTPOPPP
mundefined 196doublelemon	OKNSVPPP
mundefined 5star	ULPPOPPP
mundefined asparagus	MUPPNPPP
mundefined baconeggandcheese	TLPPPPPP
mundefined bean	WHRPPPPP
mundefined berry	QMSPPPPP
mundefined bhutta	KUPPPPPP
mundefined blackeyedpea	ULPPOPPP
mundefined bowl	PPPPQRNO
mundefined breadandbutter	VJPPPPPP
mundefined brisket	PQSPLPPP
mundefined bun	VLNORPPP
mundefined butter	SIOPVPPP
mundefined candy	VJPPQPPP
mundefined cappuccino	LVPPNPPP
mundefined caramel	TLSPNPPP
mundefined celery	LUPPPPPP
mundefined cheddar	PLOPUPPP
mundefined cheese	RMUOMPPP
mundefined chickenrice	RKUPMPPP
mundefined chip	RJROTPPP
mundefined chocolate	QNVOKPPP
mundefined chorizo	PNVPMPPP
mundefined cinnamonroll	UKPPPPPP
mundefined coffee	TJQPQPPP
mundefined cookedsalmon	TLPPPPPP
mundefined cortado	KUPPPPPP
mundefined cottoncandy	TLPPPPPP
mundefined crabby	UKPPPPPP
mundefined crackling	YGPPPPPP
mundefined cream	RLTPMPPP
mundefined custard	WFPPSPPP
mundefined cutting	TLPPPPPP
mundefined dabba	WIPPPPPP
mundefined dahi	WLPPNPPP
mundefined danish	TMPPPPPP
mundefined dietcoke	TIUOPPPP
mundefined edamame	NNPPUPPP
mundefined egg	SNLPSPPP
mundefined eggwhite	VKOPPPPP
mundefined fish	TLPPQPPP
mundefined friedchicken	TKOPSPPP
mundefined frittata	MSPPPPPP
mundefined ginger	LUPPNPPP
mundefined girldinner	TLPPPPPP
mundefined glazeddoughnut	XHPPPPPP
mundefined gnocchi	LTSPMPPP
mundefined granola	UJPPRPPP
mundefined graypapaya	UKPPPPPP
mundefined halfbaked	XHPPPPPP
mundefined herb	TLPPPPPP
mundefined honey	TLOPQPPP
mundefined hotelbreakfast	YHPPOPPP
mundefined ice	VJPPPPPP
mundefined idlivada	PPVPJPPP
mundefined jelly	IXPPPPPP
mundefined jerseymikeregular	UKPPPPPP
mundefined kebab	VKPPPPPP
mundefined kimchi	SKPPQPPP
mundefined krispykreme	NSPPPPPP
mundefined lemon	UJOPRPPP
mundefined lemonpepper	PNUPMPPP
mundefined lunchbox	TNPPNPPP
mundefined malacrayfish	PPVPJPPP
mundefined maplesyrup	PKOPVPPP
mundefined mealprepbox	WKPPOPPP
mundefined milk	SISPQPPP
mundefined minestrone	LTPPPPPP
mundefined mint	SIQPRPPP
mundefined munchy	TLPPPPPP
mundefined noodle	LTNPRPPP
mundefined nut	QPMPSPPP
mundefined oldfashioned	ULPPOOPP
mundefined olive	SJRPQPPP
mundefined omelette	MTNPRPPP
mundefined onion	UOPOMPPP
mundefined oreo	MSPPQPPP
mundefined oysteregg	PNUPMPPP
mundefined papaya	JUPPQPPP
mundefined pea	ULNPRPPP
mundefined peanutbutter	RIQPVPPP
mundefined peanutbutter2	ULPPOPPP
mundefined peasoup	UKPPPPPP
mundefined pepero	LTPPPPPP
mundefined pepper	TJOPSPPP
mundefined port	TMPPPPPP
mundefined potato	PVNOMPPP
mundefined proteinbar	LUPPOPPP
mundefined rasher	VKPPPPPP
mundefined rice	VLSOMOPP
mundefined riceandgreen	PMUPNPPP
mundefined risotto	JVPPPPPP
mundefined roll	UIRQOPPP
mundefined rye	UJOPSPPP
mundefined sabzi	SKPPQPPP
mundefined saffron	ULPPPPPP
mundefined salad	KTLPUPPP
mundefined saladbar	VJPPPPPP
mundefined sambal	PKPPUPPP
mundefined sauce	RNNPSPPP
mundefined seed	UJPPQPPP
mundefined shady	UKPPPPPP
mundefined shortstack	QLPPPSPP
mundefined sidesalad	OMPPUPPP
mundefined skyr	KUPPPPPP
mundefined smallfry	UJRPPPPP
mundefined smoothy	LUPPOPPP
mundefined soymilk	PJNPYPPP
mundefined squash	RJPPTPPP
mundefined squid	WKNPQPPP
mundefined steak	NSPPPPPP
mundefined strawberry	MUOPPPPP
mundefined sugar	VGRORPPP
mundefined sweet	TMOPQOPP
mundefined sweetpotato	QJQPTPPP
mundefined syrup	WIPPPPPP
mundefined tapa	TLPPPPPP
mundefined tarofreshmilk	PPVPJPPP
mundefined taromilktea	TLPPPPPP
mundefined tea	TNPPPPPP
mundefined toasty	TMOPPPPP
mundefined tomato	TLQPNPPP
mundefined tuna	OOMPUPPP
mundefined tunainspringwater	PIUPRPPP
mundefined turkeysandwich	PLUPPPPP
mundefined wedge	LRPPQRPP
mundefined wholefoodhotbar	XIPPNPPP
mundefined wholemeal	LUOPROPP
mundefined wholemilk	NQLPTPPP
mundefined yogurtcoveredraisin	PIVPRPPP
mundefined zichar	SMPPPPPP
mundefined \u5c0f\u9f99\u867e	WKPPMPPP
mvegetable apple	PMKPYPPP
mvegetable bean	PUNPMPPP
mvegetable beef	POLPUPPP
mvegetable beer	PUPPLPPP
mvegetable beet	PMLPWPPP
mvegetable blackbean	PPKPUPPP
mvegetable carrot	PPMPTPPP
mvegetable cheese	PPKPUPPP
mvegetable chip	RKOOTPPP
mvegetable cob	UMOPPPPP
mvegetable cornbread	PRPPNPPP
mvegetable cucumber	NVPPLPPP
mvegetable cupcorn	PLTPPPPP
mvegetable dal	PYOPIPPP
mvegetable dressing	NNLQWPPP
mvegetable egg	PTLPQPPP
mvegetable frittata	PLPPUPPP
mvegetable garlic	PLUPOPPP
mvegetable goatcheese	PNRPRPPP
mvegetable green	PITOWOOO
mvegetable ham	POLPUPPP
mvegetable hummus	OTNPPPPP
mvegetable juice	ONOPTPPP
mvegetable lemon	PZKPLPPP
mvegetable lentil	PVPPJPPP
mvegetable lentilsoup	PJPPVPPP
mvegetable moongdal	PVMPLPPP
mvegetable peanutbutter	PUOPMPPP
mvegetable pepper	SSJPOPPP
mvegetable pesto	PLPPUPPP
mvegetable pizza	TOLPQPPP
mvegetable pork	POKPVPPP
mvegetable porkribsoup	PJOPXPPP
mvegetable rice	OZLRJPPP
mvegetable ricebowl	PLPPTPPP
mvegetable ricenoodle	PVNPLPPP
mvegetable risotto	PJPPWPPP
mvegetable romaine	NNUPOPPP
mvegetable roti	PTLPPPPP
mvegetable salad	PHOPYPPP
mvegetable salmon	PMUPNPPP
mvegetable salt	OUOSKPPP
mvegetable sesameoil	PROPOPPP
mvegetable sesameseed	PSOPMPPP
mvegetable soup	PLOPUPPP
mvegetable sourdough	PTLPQPPP
mvegetable stickyrice	PVKPPPPP
mvegetable stirfry	PMPPTPPP
mvegetable tagliatelle	PKOPUPPP
mvegetable tahini	PXLPLPPP
mvegetable tofu	PKOPWPPP
mvegetable tomato	PVKPPPPP
mvegetable tomatosauce	PMPPTPPP
mvegetable vegetable	TRJPQPPP
mvegetable walnut	OMUOOPPP
mvegetable whitewine	PTOPNPPP
mvegetable yogurt	PTNPNPPP
myogurt bostoncream	PNVPMPPP
myogurt granola	MVNRNPPP
myogurt honey	OVNPNPPP
myogurt mango	NKTPRPPP
myogurt muesli	OTPPMPPP
myogurt orange	PLMPWPPP
myogurt passionfruit	PWMPMPPP
myogurt pecan	PSOPNPPP
myogurt pie	PPLPTPPP
myogurt strawberry	MQSPNPPP
myogurt yogurt	OHTPUPPP
nalcohol name  alcohol	MK\\ONPOP
nalcohol name  drink	RKMPWPPP
nalcohol name  fish	PMNPUPPP
nalcohol name  fruit	QFXPQPPP
nalcohol name  sauce	SMQOPPPP
nalcohol name  snack	NYOPJPPP
nalcohol name  sweet	SMUPLPPP
nalcohol name and alcohol	OOMOYOOO
nalcohol name and drink	PIPPXPPP
nalcohol name and snack	OUOPNPPP
nalcohol name comma alcohol	PIYPNPPP
nalcohol name comma sweet	PVKPOPPP
nalcohol name madewith alcohol	PLVPNPPP
nalcohol name with alcohol	PF\\PNPPP
nalcohol name with drink	OJZPMPPP
nalcohol name with fruit	QLVPMPPP
nalcohol part  cafe	PNVPLPPP
nalcohol part  drink	ONMPWPPP
nalcohol part and drink	ONYPKPPP
nalcohol part and fruit	POUPLPPP
nalcohol part with alcohol	NMUPPPPP
nalcohol part with drink	PKVPOPPP
nbean name  dish	RIMPXPPP
nbean name  egg	PYLPLPPP
nbean name  grain	OWMPNPOP
nbean name  sandwich	PKOPUPPP
nbean name  sauce	PVQPJPPP
nbean name  vegetable	PWIPQPPP
nbean name and meat	PUOPLPPP
nbean name comma dish	PWJPOPPP
nbean name madewith bean	PKUPPPPP
nbean name on bread	OYKPMPPP
nbean name with grain	PULPOPPP
nbean name with sauce	PUMPOPPP
nbean name with vegetable	PNSPOPPP
nbean part  sauce	NOVPLPPP
nbread name  bread	OIUOUPOP
nbread name  cafe	RYOPFPPP
nbread name  cheese	OWPPKPPP
nbread name  dish	OZPPHPPP
nbread name  drink	QVOPJPPP
nbread name  egg	PZKPLPPP
nbread name  fat	M\\MQIPPP
nbread name  fish	TSNLOPPP
nbread name  fruit	WQMPKPPP
nbread name  nut	PUMSLPPP
nbread name  sandwich	QJQPUPPP
nbread name  sauce	QXLOKPPP
nbread name  sweet	RVNPKPPP
nbread name  vegetable	N[LPKPPP
nbread name  yogurt	PWKPOPPP
nbread name and dish	MYOPLPPP
nbread name and sauce	PUOPLPPP
nbread name and vegetable	OWOPKPPP
nbread name comma cured	PVKPNPPP
nbread name comma dish	PXJPOPPP
nbread name comma fish	PTLPPPPP
nbread name comma meat	PSNPPPPP
nbread name in fat	OTMPPPPP
nbread name with bean	OWKPOPPP
nbread name with bread	PIYPNPPP
nbread name with dish	OXKPOPPP
nbread name with fat	OYKPNPPP
nbread name with nut	OYKPNPPP
nbread name with sauce	PWMOMPPP
nbread name with sugar	N]GPNPPP
nbread name with sweet	PVKPPPPP
nbread part  cheese	PPUPKPPP
nbread part  egg	PLUPOPPP
nbread part  vegetable	PPWPJPPP
nbread part comma cafe	PVLPPPPP
nbread part with fat	PULPNPPP
ncafe name  bean	SMIRVPPP
ncafe name  bread	RWMPKPPP
ncafe name  cafe	PDVO[ONO
ncafe name  cereal	PJSPTPPP
ncafe name  dish	SRMPNPPP
ncafe name  fruit	SRMPOPPP
ncafe name  nut	QKYPKPPP
ncafe name  sauce	LORVNPPP
ncafe name  soup	NUOOPPPP
ncafe name  spice	PPUPKPPP
ncafe name  sweet	OURQJPPP
ncafe name  vegetable	ULNORPPP
ncafe name and fruit	OVPPLPPP
ncafe name and sweet	LWMSMPPP
ncafe name comma cafe	QD[OROOO
ncafe name comma sweet	RSNPNPPP
ncafe name madewith milk	PLWPNPPP
ncafe name on sauce	ONSPPPPP
ncafe name stop milk	PKPPUPPP
ncafe name with drink	PMVPMPPP
ncafe name with fruit	RLSPOPPP
ncafe name with milk	OOUPOPPP
ncafe name with sauce	OTMPPPPP
ncafe name with sugar	NVMPOPPP
ncafe name with sweet	STJPOPPP
ncafe part  milk	MLVORPPP
ncafe part  sweet	OQJPVPPP
ncafe part and sugar	PYHPOPPP
ncafe part with sugar	PUJPRPPP
ncereal name  bread	VQOOLPPP
ncereal name  cereal	OISPWPOP
ncereal name  egg	PUMPNPPP
ncereal name  fruit	QXJPMPPP
ncereal name  milk	NaKPGPPP
ncereal name  nut	OQUPJPPP
ncereal name  powder	OVLPOPPP
ncereal name  sandwich	OWPOKPPP
ncereal name  sugar	MMXQMPPP
ncereal name  sweet	UKOPSPPP
ncereal name  yogurt	PWLPNPPP
ncereal name and milk	PVOPKPPP
ncereal name and sugar	PNPPRPPP
ncereal name comma cereal	PJWPPPPP
ncereal name comma fruit	SPKPRPPP
ncereal name comma milk	PYIPOPPP
ncereal name with fruit	OVLPOPPP
ncereal name with milk	O\`DPNPPP
ncereal name with nut	PVGPRPPP
ncereal name with powder	PTLPOPPP
ncereal name with sugar	OWKPOPPP
ncereal name with yogurt	OSPPOPPP
ncereal part  cereal	PPLPTPPP
ncereal part and milk	PIWPPPPP
ncereal part comma milk	PLUPPPPP
ncereal part comma nut	PLUPPPPP
ncereal part line milk	PMSPPPPP
ncereal part madewith drink	PMUPOPPP
ncereal part with fruit	OWJPPPPP
ncheese name  bread	QMMPUPPP
ncheese name  cheese	PMQPSPPP
ncheese name  cured	PYMPKPPP
ncheese name  dish	PHNQXPPP
ncheese name  egg	PGOP[PPP
ncheese name  fruit	OYKPNPPP
ncheese name  snack	PWOPJPPP
ncheese name  spice	PXKPMPPP
ncheese name  sugar	PYNPIPPP
ncheese name  sweet	PJNPXPPP
ncheese name  vegetable	QSLPPPPP
ncheese name and dish	PIPPWPPP
ncheese name and vegetable	PLNPVPPP
ncheese name comma bread	PUMPOPPP
ncheese name comma cheese	PNUPMPPP
ncheese name comma vegetable	PQKPUPPP
ncheese name madewith fat	POLPUPPP
ncheese name on bread	RMLPVPPP
ncheese name with bread	PTNPNPPP
ncheese name with fruit	OWJPOPPP
ncheese name with vegetable	PVJPQPPP
ncured name  cheese	PUJPQPPP
ncured name  cured	RSJOTOOP
ncured name  dish	PFNP\\PPP
ncured name  egg	PUKPQPPP
ncured name  fruit	PTOPMPPP
ncured name  grain	PKPPVPPP
ncured name  sandwich	PLOPUPPP
ncured name  sugar	PUPPKPPP
ncured name  sweet	PNNPUPPP
ncured name  vegetable	OTLPQPPP
ncured name and egg	PNOPSPPP
ncured name and sauce	PNPPRPPP
ncured name comma bread	OVLPOPPP
ncured name comma cheese	PVNPMPPP
ncured name comma vegetable	PTLPPPPP
ncured name with fruit	PULPPPPP
ndish name  alcohol	URKPNPPP
ndish name  bean	NOZPKPPP
ndish name  cafe	O]MPGPPP
ndish name  cheese	MOURNPPP
ndish name  cured	OOTRLPPP
ndish name  dish	RQOOTONO
ndish name  drink	MYLSKPPP
ndish name  egg	NQSRMPPP
ndish name  fish	MG\`RKPPP
ndish name  fruit	SWMPJPPP
ndish name  grain	SOUPJOPO
ndish name  meat	OOXPKPPP
ndish name  nut	QVJOPPPP
ndish name  potato	PUPQKPOP
ndish name  sauce	PTSQIPPP
ndish name  shake	PUMPNPPP
ndish name  snack	OURQIPPP
ndish name  soup	OUQPLPPP
ndish name  spice	OVNQKPPP
ndish name  sweet	TPNOOPPP
ndish name  vegetable	MTTQJPPP
ndish name  yogurt	SXNOIPPP
ndish name and bread	NZNPLPPP
ndish name and cafe	OXOPJPPP
ndish name and dish	OUNOROOO
ndish name and drink	PUNPNPPP
ndish name and grain	PYOPIPPP
ndish name and sauce	PUNRKPPP
ndish name and soup	P\\NPGPPP
ndish name and vegetable	PTNQNPPP
ndish name colon bean	PLUPOPPP
ndish name colon bread	OMUPOPPP
ndish name colon dish	PGZPOPPP
ndish name colon fish	PKVPPPPP
ndish name colon grain	OKYPNPPP
ndish name colon meat	OMUPQPPP
ndish name comma bean	PPSPOPPP
ndish name comma dish	SLWPLPPP
ndish name comma drink	PVLPOPPP
ndish name comma egg	PLTPQPPP
ndish name comma meat	NMTPQPPP
ndish name comma nut	PSNPPPPP
ndish name comma sandwich	PTQPLPPP
ndish name comma sauce	TMQQNPPP
ndish name comma sweet	PVOPMPPP
ndish name in bread	OSLPRPPP
ndish name in dish	MRLPVPPP
ndish name in fruit	UNMPPPPP
ndish name in sauce	OOTPOPPP
ndish name line bread	PSNPPPPP
ndish name line fish	PTNPPPPP
ndish name line sweet	PTNPOPPP
ndish name madewith dish	PJWPOPPP
ndish name madewith fish	PNSPOPPP
ndish name madewith grain	PG\\PNPPP
ndish name on bread	OVLPOPPP
ndish name on grain	NWNPMPPP
ndish name on vegetable	OVLPOPPP
ndish name stop cured	PSNPPPPP
ndish name stop meat	PKWPPPPP
ndish name stop sugar	UMPPOPPP
ndish name stop sweet	VONPOPPP
ndish name with bean	OGZPQPPP
ndish name with bread	PVKPPPPP
ndish name with dish	PSMOTOOO
ndish name with egg	PWJPPPPP
ndish name with fat	PULPOPPP
ndish name with fish	OD[PRPPP
ndish name with fruit	TLPPPPPP
ndish name with meat	OMXPMPPP
ndish name with other	PTLPPPPP
ndish name with sandwich	PMWPMPPP
ndish name with sauce	OTQOMPPP
ndish name with sugar	PYGPPPPP
ndish name with vegetable	OQUOMOPP
ndish name with yogurt	PUKPPPPP
ndish part  alcohol	OOKPVPPP
ndish part  bean	OKWOPPPP
ndish part  bread	QKPPTPPP
ndish part  cheese	OLUQPPPP
ndish part  cured	ONZPIPPP
ndish part  dish	RNSPNPPP
ndish part  egg	NJXQOPPP
ndish part  fruit	PMSPPPPP
ndish part  grain	NJRPUPPR
ndish part  meat	SMMOVPPP
ndish part  nut	ONVPNPPP
ndish part  other	OLZOLPPP
ndish part  potato	LLYRMPPP
ndish part  sauce	PJRPUPPP
ndish part  snack	OMSTMPPP
ndish part  soup	PMOPTPPP
ndish part  spice	RNQPPPPP
ndish part  vegetable	OF[ROPPP
ndish part  yogurt	PMXPKPPP
ndish part and bean	PMUPNPPP
ndish part and bread	OLVPPPPP
ndish part and cheese	PLUPPPPP
ndish part and dish	PKXPMPPP
ndish part and drink	PUKPPPPP
ndish part and egg	PNSPPPPP
ndish part and fat	PLWPNPPP
ndish part and grain	OJYPOPPP
ndish part and meat	ONUPOPPP
ndish part and nut	PLUPPPPP
ndish part and potato	OIYPOPPP
ndish part and sauce	PJYPNPPP
ndish part and snack	OLWPOPPP
ndish part and vegetable	OF[PQPPP
ndish part colon bread	PTLPPPPP
ndish part comma cheese	PNSPPPPP
ndish part comma cured	QLSPPPPP
ndish part comma dish	PKVPOPPP
ndish part comma drink	PWJPPPPP
ndish part comma egg	PGZPPPPP
ndish part comma fat	PHYPPPPP
ndish part comma fish	PMTPPPPP
ndish part comma meat	PJWPOPPP
ndish part comma milk	PTLPPPPP
ndish part comma nut	PJVPPPPP
ndish part comma potato	PHYPPPPP
ndish part comma vegetable	OJYPNPPP
ndish part in bread	PIZPNPPP
ndish part in dish	OOSPOPPP
ndish part in sauce	SMSPMPPP
ndish part line dish	PUKPPPPP
ndish part line potato	PLTPPPPP
ndish part line sauce	PKUPPPPP
ndish part line vegetable	PKVPPPPP
ndish part on grain	NKXPOPPP
ndish part with bread	OWKPPPPP
ndish part with grain	OWKPOPPP
ndish part with sauce	PUOPNPPP
ndish part with vegetable	PJVPPPPP
ndrink name  cafe	PHPPYPPP
ndrink name  drink	KHSO\\POO
ndrink name  egg	PLOPUPPP
ndrink name  fish	SLMPTPPP
ndrink name  fruit	NFZPRPPP
ndrink name  meat	PJNPXPPP
ndrink name  nut	PNVPLPPP
ndrink name  snack	PMOPTPPP
ndrink name  sweet	POWPJPPP
ndrink name  vegetable	QKWPNPPP
ndrink name and drink	OLOPWPPP
ndrink name colon drink	PPLPUPPP
ndrink name comma drink	PIYPNPPP
ndrink name with fruit	PJWPPPPP
ndrink name with vegetable	PIWPPPPP
ndrink part  drink	PPMPTPPP
ndrink part  fruit	POJPWPPP
ndrink part  vegetable	PKUPPPPP
ndrink part and spice	PPNPSPPP
ndrink part and sugar	PKWPOPPP
ndrink part comma fruit	PMTPPPPP
ndrink part comma spice	PMSPPPPP
negg name  cafe	MZOPIPPP
negg name  cured	QQMPRPPP
negg name  egg	PFWPUPOP
negg name  fruit	SULONPPP
negg name  milk	PWNPKPPP
negg name  sauce	MUOOPPPP
negg name  vegetable	PWIPQPPP
negg name and bread	PTNPNPPP
negg name and vegetable	PMOPTPPP
negg name colon egg	PLTPPPPP
negg name comma cured	OVNPOPPP
negg name madewith egg	PMSPPPPP
negg name madewith fat	PPLPUPPP
negg name madewith sauce	PPJPVPPP
negg name with bread	PYIPOPPP
negg name with cheese	PSJPSPPP
negg name with egg	PKWPNPPP
negg name with fish	PLQPSPPP
negg name with vegetable	PSKPRPPP
negg part  vegetable	OOQPQPPP
negg part and bread	PUKPPPPP
negg part and fat	PKUPPPPP
negg part comma bread	PTNPOPPP
nfat name  fish	PONPSPPP
nfat name  sugar	QWNPKPPP
nfat name  vegetable	PWNPKPPP
nfish name  bean	QZKPKPPP
nfish name  dish	OMNPVPPP
nfish name  drink	PVOPKPPP
nfish name  egg	PWLPMPPP
nfish name  grain	PVNONPPP
nfish name  potato	PZNPIPPP
nfish name  sandwich	PMOPUPPP
nfish name  sauce	OTLSNPPP
nfish name  vegetable	PYIPOPPP
nfish name and sauce	PJOPVPPP
nfish name comma bean	PTMPOPPP
nfish name comma grain	PWLPMPPP
nfish name comma potato	OXLPOPPP
nfish name comma vegetable	O[JPMPPP
nfish name in fat	PNVPLPPP
nfish name in fruit	OPNPUPPP
nfish name madewith fish	PNTPOPPP
nfish name on vegetable	NUNPOPPP
nfish name with grain	PVJPQPPP
nfish name with potato	OVLPOPPP
nfish name with sauce	OSMPRPPP
nfish name with vegetable	PWKPOPPP
nfish part in fat	PSKPSPPP
nfruit name  alcohol	QGMO\\PPP
nfruit name  bread	QLNOVPPP
nfruit name  cereal	PQLPSPPP
nfruit name  cheese	PYNPIPPP
nfruit name  dish	VLLPRPPP
nfruit name  drink	PPMOSPPP
nfruit name  fruit	QMMOWPPP
nfruit name  meat	RQNPOPPP
nfruit name  nut	RZIOLPPP
nfruit name  sauce	RMOOSPPP
nfruit name  shake	PIPPWPPP
nfruit name  snack	PWOPJPPP
nfruit name  spice	QMMPVPPP
nfruit name  sweet	XLJNVPPP
nfruit name  yogurt	QSLPPPPP
nfruit name and drink	PSOPOPPP
nfruit name and nut	OQMPTPPP
nfruit name and sauce	PUOPLPPP
nfruit name and yogurt	PTPPMPPP
nfruit name comma cheese	PULPOPPP
nfruit name comma drink	OUKPRPPP
nfruit name comma sauce	URMPMPPP
nfruit name comma sweet	OXLPNPPP
nfruit name comma yogurt	PTMPOPPP
nfruit name in drink	OOUPMPPP
nfruit name with cheese	PWJPPPPP
nfruit name with nut	P\\GPOPPP
nfruit name with sauce	OXKPOPPP
nfruit name with sugar	PROPOPPP
nfruit name with yogurt	PVJPPPPP
nfruit part  fruit	PMWPLPPP
nfruit part comma fruit	PKUPPPPP
ngrain name  bean	QSPPLPPP
ngrain name  dish	VTIPNPPP
ngrain name  egg	PXMPKPPP
ngrain name  fish	QXMPJPPP
ngrain name  grain	MHTOXOQO
ngrain name  meat	PWLPMPPP
ngrain name  milk	PKOPUPPP
ngrain name  nut	PULPPPPP
ngrain name  sauce	RYKQIPPP
ngrain name  soup	NWOPLPPP
ngrain name  vegetable	MYOPMPPP
ngrain name and meat	VQPPJPPP
ngrain name and vegetable	PUNPNPPP
ngrain name comma bean	PTMPPPPP
ngrain name comma vegetable	PQMPTPPP
ngrain name in sauce	PUMPNPPP
ngrain name with egg	PVJPPPPP
ngrain name with fish	PVJPPPPP
ngrain name with fruit	PKPPTPPP
ngrain name with meat	QSKPRPPP
ngrain name with sauce	OTHPVPPP
ngrain name with vegetable	POMPUPPP
ngrain part  fruit	POVPLPPP
ngrain part  nut	PJUPQPPP
ngrain part  vegetable	PRUPJPPP
ngrain part comma dish	PVJPPPPP
ngrain part comma other	PSMPPPPP
ngrain part comma vegetable	PRNPPPPP
ngrain part stop vegetable	PUKPPPPP
ngrain part with sauce	PUKPPPPP
nmeat name  alcohol	PWOPKPPP
nmeat name  cafe	MUPPNPPP
nmeat name  cured	PLNPVPPP
nmeat name  dish	ROLPTPPP
nmeat name  egg	PUMPOPPP
nmeat name  grain	O\\IQLPPP
nmeat name  meat	SLOQROOO
nmeat name  potato	QZNOIPPP
nmeat name  sandwich	SHMPYPPP
nmeat name  snack	PMOPUPPP
nmeat name  soup	OHNPZPPP
nmeat name  vegetable	OZIPNPPP
nmeat name and cheese	PIOPXPPP
nmeat name and dish	PJOPWPPP
nmeat name and egg	PTOPMPPP
nmeat name and meat	OLNPXOPP
nmeat name and sauce	PMOPTPPP
nmeat name colon grain	PULPPPPP
nmeat name comma grain	NZKPNPPP
nmeat name comma meat	OMQPTOPP
nmeat name comma potato	OVNPOPPP
nmeat name comma vegetable	PSLPRPPP
nmeat name with dish	PUHPSPPP
nmeat name with grain	PVJPRPPP
nmeat name with potato	PZIPOPPP
nmeat name with sauce	PUIPSPPP
nmeat name with vegetable	QYFPQPPP
nmeat part  potato	PXKPNPPP
nmeat part  sauce	PRJPTPPP
nmeat part  vegetable	PXJPNPPP
nmeat part and grain	PUKPPPPP
nmeat part comma dish	PNRPPPPP
nmeat part comma vegetable	PMSPPPPP
nmeat part with grain	PVJPPPPP
nmilk name  cafe	PKOPWPPP
nmilk name  drink	PVOPKPPP
nmilk name  fruit	PZMPJPPP
nmilk name  sugar	OWMQLPPP
nmilk name  sweet	RNMNVPPP
nmilk name and sugar	PQPPPPPP
nnut name  cereal	QOOPQPPP
nnut name  dish	TKNPSPPP
nnut name  fruit	QVKPNPPP
nnut name  meat	QNKPVPPP
nnut name  milk	PHOPYPPP
nnut name  nut	NKPPYPPP
nnut name  snack	TKOPRPPP
nnut name  spice	STKPMPPP
nnut name  sweet	OIMP\\PPP
nnut name comma nut	PLTPPPPP
nnut name comma sweet	PMLPWPPP
nnut part  sweet	LOUPPPPP
npotato name  bean	PVJPPPPP
npotato name  bread	NVOONPPP
npotato name  drink	PUNPMPPP
npotato name  egg	PUNPLPPP
npotato name  fruit	QTMPNPPP
npotato name  potato	MMPOXOOO
npotato name  sauce	PZNPIPPP
npotato name  spice	PJSPRPPP
npotato name and vegetable	OWNPMPPP
npotato name comma dish	PULPOPPP
npotato name comma potato	PLUPOPPP
npotato name madewith fat	PMQPRPPP
npotato name with dish	PWJPPPPP
npotato name with vegetable	SPKPRPPP
nsandwich name  bread	MIRRVPPP
nsandwich name  cafe	RYOPGPPP
nsandwich name  cured	MKZSKPPP
nsandwich name  dish	MVMRNPPP
nsandwich name  drink	RXMOKPPP
nsandwich name  egg	NI[PMPPP
nsandwich name  fish	RLVPNPPP
nsandwich name  fruit	TVLPKPPP
nsandwich name  meat	MO\\PJPPP
nsandwich name  nut	OOVPLPPP
nsandwich name  potato	PUOPMPOP
nsandwich name  sandwich	TOOOSONO
nsandwich name  snack	QUMPMPPP
nsandwich name  vegetable	NMTUMPPP
nsandwich name and cafe	OUOPNPPP
nsandwich name and drink	PXNPJPPP
nsandwich name and potato	OWOPLPPP
nsandwich name and sandwich	OKOOZOOO
nsandwich name colon bread	PMVPOPPP
nsandwich name comma bread	PNSPPPPP
nsandwich name comma cheese	OJRPVPPP
nsandwich name comma cured	OGZPPPPP
nsandwich name comma dish	PLWPMPPP
nsandwich name in sandwich	NPOPUPOP
nsandwich name madewith vegetable	PMTPPPPP
nsandwich name on a sandwich	PPUPLPPP
nsandwich name on bread	PKYPMPPP
nsandwich name on sandwich	NLRPVPOP
nsandwich name on sweet	PLPPTPPP
nsandwich name stop cured	PKUPPPPP
nsandwich name with bean	PHYPOPPP
nsandwich name with bread	PGZPPPPP
nsandwich name with cheese	PGWPSPPP
nsandwich name with cured	OFZPRPPP
nsandwich name with dish	PGYPPPPP
nsandwich name with fish	PJWPOPPP
nsandwich name with meat	OH[PNPPP
nsandwich name with nut	PMUPPPPP
nsandwich name with potato	PVJPPPPP
nsandwich name with sandwich	PRSPMPPP
nsandwich name with sauce	OJYPOPPP
nsandwich name with snack	PVKPOPPP
nsandwich name with soup	PULPPPPP
nsandwich name with vegetable	QIWPOPPP
nsandwich part  bean	PPLPTPPP
nsandwich part  bread	MMROUPPP
nsandwich part  cafe	SVJMPPPP
nsandwich part  cheese	OJYRMPPP
nsandwich part  cured	NKOSUPPP
nsandwich part  egg	PPKPVPPP
nsandwich part  fat	PMUPOPPP
nsandwich part  meat	PNIQXPPP
nsandwich part  potato	MLPTRPPP
nsandwich part  sauce	OKTSOPPP
nsandwich part  spice	POVPLPPP
nsandwich part  vegetable	OLUPPPPP
nsandwich part and bread	OMTPPPPP
nsandwich part and cheese	PKSPRPPP
nsandwich part and drink	PXHPPPPP
nsandwich part and milk	PVJPPPPP
nsandwich part and potato	PULPPPPP
nsandwich part and sauce	OH[PNPPP
nsandwich part comma cheese	PJXPOPPP
nsandwich part comma fruit	PULPPPPP
nsandwich part comma meat	PNRPPPPP
nsandwich part comma sauce	PMTPPPPP
nsandwich part comma vegetable	PJXPOPPP
nsandwich part in bread	OHZPOPPP
nsandwich part line sauce	PKVPPPPP
nsandwich part on bread	OF]PNPPP
nsandwich part with sauce	PMTPPPPP
nsauce name  bread	PONPTPPP
nsauce name  cheese	PXMPLPPP
nsauce name  drink	MUQPLPPP
nsauce name  fruit	MWMPNPPP
nsauce name  grain	OOLPVPPP
nsauce name  meat	POIPXPPP
nsauce name  nut	NLQPTPPP
nsauce name  sandwich	PLNPWPPP
nsauce name  spice	PWOPJPPP
nsauce name  sweet	QOLPUPPP
nsauce name  vegetable	PWNPLPPP
nsauce name and sauce	PKNPYPPP
nsauce name comma nut	PTLPOPPP
nsauce name comma sandwich	PSOPNPPP
nsauce name comma sauce	PJOPWPPP
nsauce name comma sweet	NUNPOPPP
nsauce name with vegetable	OUJPRPPP
nshake name  cafe	RJWPNPPP
nshake name  fruit	NNVPNPPP
nshake name  sweet	PNXPKPPP
nshake name and fruit	TPLPPPPP
nshake name colon fruit	POQPPPPP
nshake name colon shake	PPLPTPPP
nshake name line fruit	PKUPPPPP
nshake name madewith sweet	POSPNPPP
nshake name with drink	PIWPPPPP
nshake name with fruit	PHZPOPPP
nshake name with milk	PHXPPPPP
nshake name with nut	PHXPPPPP
nshake name with powder	PHYPPPPP
nshake name with sauce	PIXPPPPP
nshake name with sugar	PIWPPPPP
nshake name with sweet	PKVPPPPP
nshake name with vegetable	PJWPPPPP
nshake part  drink	UPNPNPPP
nshake part  milk	PLTPQPPP
nshake part  nut	OKTPSPPP
nshake part  powder	PLLPXPPP
nshake part  sweet	PPIPWPPP
nshake part and drink	RHWPOPPP
nshake part and fruit	PVKPPPPP
nshake part and milk	PHXPPPPP
nshake part and powder	PLVPNPPP
nshake part and yogurt	PLUPPPPP
nshake part comma cereal	PMSPPPPP
nshake part comma drink	PMTPPPPP
nshake part comma fruit	PGZPPPPP
nshake part comma milk	PJVPPPPP
nshake part comma nut	PMSPPPPP
nshake part comma yogurt	PMSPPPPP
nshake part line milk	PLUPPPPP
nshake part line nut	PNRPPPPP
nshake part line powder	PLTPPPPP
nsnack name  cafe	OYOPIPPP
nsnack name  dish	TKYPHPPP
nsnack name  drink	OYMPKPPP
nsnack name  fish	RRPPLPPP
nsnack name  fruit	PVMPMPPP
nsnack name  meat	PJYPNPPP
nsnack name  nut	TPRNMPPP
nsnack name  potato	QLOPTPPP
nsnack name  snack	NIWOVOOO
nsnack name  soup	PJXPMPPP
nsnack name  spice	PMYPKPPP
nsnack name  sugar	POMPUPPP
nsnack name  yogurt	PVMPMPPP
nsnack name and cafe	NVPPNPPP
nsnack name and cheese	PWOPKPPP
nsnack name and sauce	OWNPLPPP
nsnack name with cheese	O]HPNPPP
nsnack name with cured	PTMPPPPP
nsnack name with fish	PVLPOPPP
nsnack name with nut	PTKPRPPP
nsnack name with sauce	O[HPOPPP
nsnack name with snack	PVOPLPPP
nsnack name with sugar	OVKPOPPP
nsnack name with vegetable	PTLPPPPP
nsnack part  sauce	PPIPXPPP
nsnack part  vegetable	PPJPVPPP
nsnack part and snack	POKPWPPP
nsoup name  bread	RYMPHPPP
nsoup name  cafe	RTOPKPPP
nsoup name  dish	RRRQJPPP
nsoup name  egg	N[MPKPPP
nsoup name  grain	NSRQJOSO
nsoup name  meat	NOXPKPPP
nsoup name  potato	PJSPSPPP
nsoup name  snack	LROSPPPP
nsoup name  soup	QJRSSOOO
nsoup name  spice	PNVPMPPP
nsoup name  sweet	TQMPOPPP
nsoup name  vegetable	ORTPKPPP
nsoup name and bread	OXNPMPPP
nsoup name and dish	PUPPKPPP
nsoup name and grain	PTPPMPPP
nsoup name colon soup	PLXPNPPP
nsoup name comma bread	OVLPOPPP
nsoup name comma grain	OMVPOPPP
nsoup name comma soup	QJWPOPPP
nsoup name stop grain	PKVPPPPP
nsoup name with bean	PJVPPPPP
nsoup name with bread	OZIPOPPP
nsoup name with fish	PLWPNPPP
nsoup name with fruit	XJNPPPPP
nsoup name with meat	OPRPOPPP
nsoup name with other	PJVPPPPP
nsoup name with sweet	PKUPPPPP
nsoup part  cafe	PUNPMPPP
nsoup part  egg	OLXPMPPP
nsoup part  fat	PPUPLPPP
nsoup part  nut	PNOPSPPP
nsoup part  sauce	POLPUPPP
nsoup part  soup	RMJNXPPP
nsoup part  vegetable	ONXPLPPP
nsoup part and meat	OKVPPPPP
nsoup part comma bread	PWIPPPPP
nsoup part in soup	VLPPNPPP
nspice name  alcohol	PLNPUPPP
nspice name  cafe	OEOP]PPP
nspice name  dish	PKNPWPPP
nspice name  drink	PMNPUPPP
nspice name  grain	PLOPVPPP
nspice name  meat	PKKPZPPP
nspice name  sauce	PLPPTPPP
nspice name  sweet	RMMPVPOP
nspice name  vegetable	PXKPMPPP
nsugar name  bread	PJNPXPPP
nsugar name  cafe	OMOPTPPP
nsugar name  cured	PTOPMPPP
nsugar name  fat	OLNQVPPP
nsugar name  milk	PMNPUPPP
nsugar name  sauce	RLNPTPPP
nsugar name and sugar	PIPPXPPP
nsweet name  alcohol	TJNNVPPP
nsweet name  bean	NHYPQPPP
nsweet name  bread	SMNPRPPP
nsweet name  cereal	OOLPVPPP
nsweet name  cheese	PSPPMPPP
nsweet name  cured	URNLOPPP
nsweet name  fruit	NH^PMPPP
nsweet name  milk	SQMOQPOP
nsweet name  nut	OH^PKPPP
nsweet name  potato	RKPPTPPP
nsweet name  sauce	QHPOXPPP
nsweet name  spice	PJRPTPPP
nsweet name  sugar	RIYQKPPP
nsweet name  sweet	NGZPUONO
nsweet name  vegetable	RNVPKPPP
nsweet name  yogurt	PHTPTPPP
nsweet name and cafe	N]NPIPPP
nsweet name and sweet	LXNOROOO
nsweet name colon sweet	OMXPMPPP
nsweet name comma bean	PNNPUPPP
nsweet name comma bread	PLVPOPPP
nsweet name comma cured	PWLPNPPP
nsweet name comma dish	PQQPNPPP
nsweet name comma grain	PKUPPPPP
nsweet name comma nut	PKRPUPPP
nsweet name comma sauce	PXKPNPPP
nsweet name comma sugar	QLNPVPPP
nsweet name comma sweet	OIWPRPPP
nsweet name in sugar	NNWPMPPP
nsweet name in sweet	MOROTPOO
nsweet name line sweet	OWNOOOOO
nsweet name madewith fruit	PNUPNPPP
nsweet name madewith nut	PMUPOPPP
nsweet name madewith sauce	POUPMPPP
nsweet name on fruit	TNOPPPPP
nsweet name stop sweet	MVOPOPPP
nsweet name with cafe	RRNPOPPP
nsweet name with cured	PKRPTPPP
nsweet name with egg	PMSPPPPP
nsweet name with fat	OWMPOPPP
nsweet name with fruit	NTOPQPPP
nsweet name with grain	PLRPSPPP
nsweet name with milk	PTHPUPPP
nsweet name with nut	PKUPQPPP
nsweet name with potato	PMSPPPPP
nsweet name with sauce	OWNONPPP
nsweet name with spice	WMLPPPPP
nsweet name with sugar	NPUPOPPP
nsweet part  cafe	PTHPTPPP
nsweet part  cereal	OMUPPPPP
nsweet part  cured	PPJPVPPP
nsweet part  egg	PNSPOPPP
nsweet part  fruit	QNMPTPPP
nsweet part  grain	ONWPLPPP
nsweet part  sauce	POUONPPP
nsweet part  sweet	NLVORPPP
nsweet part and cafe	OOTPNPPP
nsweet part and egg	PHXPPPPP
nsweet part and fruit	PMPPTPPP
nsweet part and milk	PMVPOPPP
nsweet part and sugar	OLWPOPPP
nsweet part comma cafe	PJVPPPPP
nsweet part comma sugar	OLUPPPPP
nsweet part in sugar	NMVPOPPP
nundefined name  alcohol	QJOPWPPP
nundefined name  bean	PJMPYPPP
nundefined name  bread	OJPPXPOP
nundefined name  cafe	LBQPaPPP
nundefined name  cereal	OGOP\\POP
nundefined name  cheese	OGRPXPPP
nundefined name  cured	PKRPTPPP
nundefined name  dish	NDRO^POP
nundefined name  drink	NHPP[POP
nundefined name  egg	OFOP]PPP
nundefined name  fat	OMOPVPPP
nundefined name  fish	QFLP_PPP
nundefined name  fruit	OGTPWPPP
nundefined name  grain	OHQPYOOP
nundefined name  meat	OIOO[POP
nundefined name  milk	OFPP[PPP
nundefined name  nut	OEKQaPPP
nundefined name  potato	OJOPYPPP
nundefined name  powder	PKOPVPPP
nundefined name  sandwich	OJSOVPOP
nundefined name  sauce	PFOP[PPP
nundefined name  shake	PKOPWPPP
nundefined name  snack	OFQPZPPP
nundefined name  soup	PFRQXPPP
nundefined name  spice	OISPVPPP
nundefined name  sugar	OEROZPPP
nundefined name  sweet	NERP]POP
nundefined name  vegetable	OCQP^PPP
nundefined name  yogurt	PKOPWPPP
nundefined name and drink	PKPPUPPP
nundefined name and fruit	PUOPLPPP
nundefined name and vegetable	PJOPWPPP
nundefined name comma meat	PPVPJPPP
nundefined name comma sweet	OSPPNPPP
nundefined name in alcohol	RNMPSPPP
nundefined name in meat	ONMPWPPP
nundefined name with dish	PJWPPPPP
nundefined name with drink	PKYPLPPP
nundefined part  cheese	PMVPNPPP
nundefined part  dish	OOWPJPPP
nundefined part  sauce	OMYOKPPP
nundefined part  soup	POJPWPPP
nundefined part  spice	PPUPLPPP
nundefined part and vegetable	OKWPPPPP
nundefined part comma cured	PJVPPPPP
nundefined part comma dish	PKUPPPPP
nundefined part comma grain	OLUPPPPP
nundefined part with sugar	OLUPPPPP
nundefined undefined  bread	QUNOONPP
nundefined undefined  cereal	PUNPOOPP
nundefined undefined  dish	QXNONMOO
nundefined undefined  egg	LZMPOOPP
nundefined undefined  grain	NVNONROO
nundefined undefined  meat	QXMONNOO
nundefined undefined  milk	RSMPOOPP
nundefined undefined  sandwich	OWOOONPP
nundefined undefined  shake	LYPOONPP
nundefined undefined  snack	OUOPONPP
nundefined undefined  soup	NWOOONPP
nundefined undefined  spice	ULPPPPPP
nundefined undefined  sugar	ULPPPPPP
nundefined undefined  sweet	RVPONNOO
nundefined undefined  vegetable	TRNOONPP
nundefined undefined  yogurt	IYOPPOPP
nundefined undefined colon cereal	OSOPPPPP
nundefined undefined colon egg	NVMPPPPP
nundefined undefined colon meat	OWKPOPPP
nundefined undefined colon sandwich	NWMPOPPP
nundefined undefined colon vegetable	MTOPPPPP
nundefined undefined comma cereal	MVNPPPPP
nundefined undefined comma dish	OUNPOPPP
nundefined undefined comma fish	NTNPPPPP
nundefined undefined comma meat	OSNPPPPP
nundefined undefined comma sandwich	MXOPNPPP
nundefined undefined comma soup	OUNPPOPP
nundefined undefined in sweet	KWOPPPPP
nundefined undefined on bread	LUPPPPPP
nundefined undefined on dish	LWNPPPPP
nundefined undefined on sweet	UONPPPPP
nundefined undefined stop dish	OTOPOOPP
nundefined undefined stop sandwich	NUOPOOPP
nundefined undefined with bread	OTNPOPPP
nundefined undefined with soup	MXMPOOPP
nundefined undefined with spice	VKOPPPPP
nvegetable name  alcohol	P[MPIPPP
nvegetable name  bean	PWJPOPPP
nvegetable name  bread	ROJPTPPP
nvegetable name  cafe	PXOPIPPP
nvegetable name  cured	PWJPPPPP
nvegetable name  dish	RLMPVPPP
nvegetable name  egg	PRLPRPPP
nvegetable name  fat	OXKQMPPP
nvegetable name  fruit	OVKPOPPP
nvegetable name  grain	OXLONPOP
nvegetable name  meat	NTIPUPPP
nvegetable name  nut	PZMPJPPP
nvegetable name  potato	UMNLUPPP
nvegetable name  sandwich	OJMPZPPP
nvegetable name  sauce	M[LPMPPP
nvegetable name  snack	TQMQMPPP
nvegetable name  spice	P[MPHPPP
nvegetable name  sweet	QTJPQPPP
nvegetable name  vegetable	PONOUPOO
nvegetable name  yogurt	PWNPKPPP
nvegetable name and alcohol	PSNPOPPP
nvegetable name and bean	PMNPUPPP
nvegetable name and bread	PXMPKPPP
nvegetable name and cheese	PLLPYPPP
nvegetable name and potato	OPNPTPPP
nvegetable name and sauce	OVMPOPPP
nvegetable name and soup	PIPPWPPP
nvegetable name and spice	OTNSMPPP
nvegetable name and sweet	OSOPPPPP
nvegetable name and vegetable	NTMOTOOO
nvegetable name comma alcohol	PSOPOPPP
nvegetable name comma bean	PXMPLPPP
nvegetable name comma cheese	PVIPRPPP
nvegetable name comma dish	OTIPUPPP
nvegetable name comma grain	PSMPPPPP
nvegetable name comma nut	PTMPOPPP
nvegetable name comma sauce	PQKPUPPP
nvegetable name comma vegetable	NRNPSPPP
nvegetable name in sauce	ROKPTPPP
nvegetable name madewith meat	PLTPPPPP
nvegetable name madewith sauce	PNVPMPPP
nvegetable name on bread	NKMPZPPP
nvegetable name stop sauce	PLPPUPPP
nvegetable name with bean	PULPOPPP
nvegetable name with fat	NUKPSPPP
nvegetable name with fish	PVKPPPPP
nvegetable name with nut	PSMPPPPP
nvegetable name with sauce	OYIPPPPP
nvegetable part  cheese	PLVPOPPP
nvegetable part  meat	PPLPTPPP
nvegetable part  nut	OOSOPPPP
nvegetable part  sauce	PKQQTPPP
nvegetable part  spice	NOUONPPP
nvegetable part  vegetable	RKUPPPPP
nvegetable part and sauce	PKVPOPPP
nvegetable part comma vegetable	PMTPOPPP
nyogurt name  cafe	PWOPJPPP
nyogurt name  cereal	LVLSOPPP
nyogurt name  fruit	OMSPQPPP
nyogurt name  nut	OUNPNPPP
nyogurt name  sauce	QJOPVPPP
nyogurt name  yogurt	OFVPWPPP
nyogurt name with cereal	OVLPPPPP
nyogurt name with sugar	PTMPPPPP
nyogurt name with yogurt	PKUPPPPP
nyogurt part  cereal	POVPKPPP
nyogurt part  fruit	PNMPUPPP
nyogurt part  sweet	PPIPXPPP
nyogurt part  yogurt	PPMPSPPP
nyogurt part and yogurt	PLUPPPPP
oalcohol name 	NKYPOPPP
oalcohol name and	MONOZOOO
oalcohol name with	SHWPOPPP
oalcohol part and	PJZPMPPP
oalcohol part with	PIXPPPPP
obread name 	OIUOVPOO
obread name comma	RLTPNPPP
ocafe name 	MEXQZONO
ocafe name comma	QKUPOPPP
ocafe name madewith	PJXPNPPP
ocafe name with	N@cOQOOO
ocafe part 	MKTOVPOP
ocafe part and	PGXPRPPP
ocereal name 	ONUPSNOP
ocereal name comma	PLTPPPPP
ocereal name with	PG\\PNPPP
ocereal part 	PJOPWPPP
ocereal part and	PKUPPPPP
ocereal part comma	PGZPPPPP
ocereal part line	PJVPPPPP
ocheese name 	PMQPSPPP
ocheese name comma	PNUPMPPP
odish name 	KBbSRONO
odish name and	OTMOTOOO
odish name colon	OCdONOOO
odish name comma	O?dPPPPP
odish name in	LFVPYPPP
odish name line	OOTPOPPP
odish name madewith	PFYPRPPP
odish name stop	OLVPOPPP
odish name with	NBdOPNOO
odish part 	NC\\PVOOO
odish part and	O@eONPOP
odish part colon	PJVPPPPP
odish part comma	O<jONPOO
odish part in	PG[PPPPP
odish part line	PE]POPPP
odish part on	OIZPOPPP
odish part stop	PVLPOPPP
odish part with	OF]POPPP
odrink name 	IJ]ORPOP
odrink name and	OLOPXPPP
odrink name comma	OKWPPPPP
odrink name with	PG[PPPPP
odrink part 	ROMNTPPP
odrink part and	PJWPOPPP
odrink part comma	PLTPPPPP
oegg name 	OIWOTPOP
oegg name colon	PLUPPPPP
oegg name madewith	PMUPNPPP
oegg name with	OJYPNPPP
oegg part 	OLTQPPPP
oegg part and	PK[PLPPP
oegg part comma	PHYPPPPP
oegg part in	PLWPNPPP
ofish name madewith	PNSPOPPP
ofish name with	OJWPQPPP
ofish part 	PPUPKPPP
ofish part with	PNUPNPPP
ofruit name 	TGTPRPPP
ofruit part 	PNVPLPPP
ofruit part comma	PKUPPPPP
ograin name 	PJTOUOOO
omeat name 	PMQQSOOO
omeat name comma	NOQPTPPP
onut name 	MKOPZPPP
opotato name 	ONNOWRMO
opotato name comma	PKTPORPP
osandwich name 	MH\\RPOOO
osandwich name and	OLOOYOOO
osandwich name colon	RKWONOPP
osandwich name comma	SDZPQPPP
osandwich name in	NMQPVPPP
osandwich name madewith	PHZPOPPP
osandwich name on	NIYOROOO
osandwich name on a	PPUPLPPP
osandwich name stop	PMTPPPPP
osandwich name with	P?ePMOPP
osandwich part 	MKRPXPPP
osandwich part and	OHZPQPPP
osandwich part comma	OH[PNPPP
osandwich part in	OH\\PMPPP
osandwich part line	PKVPPPPP
osandwich part on	NEaPNPPP
osandwich part with	PHYPOPPP
osauce name and	PLOPVPPP
osauce name comma	PKOPWPPP
oshake name 	NMUPRPPP
oshake name and	SKMPVPPP
oshake name madewith	PNVPMPPP
oshake name with	PH[POPPP
oshake part comma	PIXPPPPP
osnack name 	PIUOVOOO
osnack name with	PUOPLPPP
osoup name 	MJ[TLOOO
osoup name colon	PIXPOPPP
osoup name comma	RNUPLPPP
osoup name stop	PKVPPPPP
osoup name with	OE^POPPP
osoup part 	PKQOWPPP
osoup part and	OMVPOPPP
osoup part comma	OJYPOPPP
osoup part in	RKUPNPPP
osweet name 	MHVOZOOO
osweet name and	MUOOROOO
osweet name colon	PHYPOPPP
osweet name comma	OB]PRPPP
osweet name in	OLQPVOPP
osweet name madewith	PIZPMPPP
osweet name with	OLXPOOPP
osweet part 	PJUOSPPP
osweet part and	OKUPRPPP
osweet part comma	PGZPPPPP
osweet part in	MQUPMPPP
ovegetable name 	NF^OQOOO
ovegetable name and	PLOPVPPP
ovegetable name comma	OKQPTPPP
ovegetable name madewith	SLQPOPPP
ovegetable name with	OLWPPOPP
ovegetable part 	OJTOTPPP
ovegetable part comma	PHZPOPPP
oyogurt name 	LORPVPNP
oyogurt name with	PLUPPPPP
oyogurt part 	QNSPOPPP`;
