// Written by core/scripts/meals/train.js.
export const VOTES = `A#0,0005	YMOPNNOO
A#0.002	ZMOPNOOO
A#0.003	ZMOONNOO
A#0.004	YNOOMOOO
A#0.03	YMOOOOOO
A#0.04	XMOPONOP
A#0.05	VMPPPNPP
A#0/001/2	RONPOTOO
A#0/002	UPPPNNPP
A#0/02	YKPPPNOP
A#0000	TROONOOO
A#01	SMNNOTQO
A#01size	NMOONVSO
A#02	SMNNOTQO
A#02size	NMOONUTO
A#03	UNNNOSQO
A#04	VNONQOQN
A#05	UNONQOPP
A#exactg	NMNNNTUQ
A#exactkg	WPPPOLOO
A#exactlb	UOPPOQMO
A#exactmg	XPPPPKNP
A#exactml	MONONWRO
A#exactoz	MOOOOTTO
A#unitbasket	UPPPPNLR
A#unitbowl	OOOPPQNS
A#unitbox	OOPPPOTO
A#unitglass	OOPPOTPP
A#unithandful	OPPPPMWO
A#unitladle	OPPPPMWN
A#unitplate	MOOPPORU
A#unitpot	TSPPPJNQ
A#unitpump	PTSPONLP
A#unitscoop	OOOPOVPN
A#unitserving	OPPPPRQO
A#unitshot	OSVPPPIO
A#unitslice	POOOOSQP
A#unitsquare	OOPPPRVL
A#unittablespoon	ONOOOURO
A#unitteaspoon	NOOPOTSO
A#w0half	QNONPSRN
A#w0quarter	UPOPONQN
A#w0shared	KOOONTI]
A#w0split	KNRPOSJZ
A#w0three	RROPPMTM
A#w1	TMNNNTQO
A#w1size	MNNOMVTO
A#w2a	PMOONXPO
A#w2few	PNPPNVOP
A#w2size	MNOOOUSO
A#x1	OMOPNSVP
A#x2	NOOOMOYO
A#x3	OOPPNPVP
A1%	NRLPUPPP
A196	PLNSSPPP
A2%	OOPPSPPP
A20%	UMPPNPPP
A3%	UNPPMPPP
A30%	RMUPMPPP
A4.5%	UPLPOPPP
A5	VKOPPPPP
Aa	UMNNOTPN
Aaam	TJPPSPPP
Aabacus	KSPPRPPP
Aabout	VNOPNPPP
Aaexactoz	MOPOOXOO
Aafter	TTNPKPPP
Aafternoon	VKOPPPPP
Aaged	LUPPPPPP
Aaioli	PTKPQPPP
Aair	H[QPNOPP
Aaka	YONPKPPP
Aalcohol	LRPRQPPP
Aalien	MPOPTPPP
Aalso	TONPNPPP
Aamerican	SIUPPPPP
Aamericano	MVOPNPPP
Aamul	IYOPOPPP
Aanchovy	NROSNPPP
Aandouille	NLVPPPPP
Aanimal	LSQPQPPP
Aanko	PNUPMPPP
Aanna	UPNPMPPP
Aapplesauce	PWKPNPPP
Aarabica	LTOPQPPP
Aarborio	MLXPOPPP
Aaround	WPOPJPPP
Aarroz	PTPPMPPP
Aartichoke	NQTPNPPP
Aas	XOOPLPPP
Aasam	NONPTPPP
Aasize	RLNONWRO
Aasparagus	OXOPLPPP
Aat	XNRPIPPP
Aate	[MMPLPPP
Aaunitbit	WPPPPMNP
Aaunitbite	LPPPPTRO
Aaunitbowl	NOOOOPSR
Aaunitcup	NOOOOTRQ
Aaunitfootlong	NVPPPKPP
Aaunithandful	MOOOOSTO
Aaunitmatchbox	MPPPPTOP
Aaunitpacket	OPPPPUMP
Aaunitpinch	TPPPPMPP
Aaunitside	XPPPPJOP
Aaunitstick	WPPPPLNO
Aaunittablespoon	OOPPPTOP
Aaunitteaspoon	MPPPPVOP
Aaussy	VPLPNPPP
Ab	VMNPPPPP
Ababy	TPKQQPPP
Ababybel	OVNPMPPP
Aback	WMQOMOOO
Abag	MNOPNTTO
Abagel	NRKOVPPP
Abagged	LWPPNPPP
Abak	OMOPVPPP
Abake	QMOOTPPP
Abaked	SROONOOO
Abakery	UPJPRPPP
Abakewell	POUPLPPP
Aball	POOPTQNO
Abamboo	PQSPLPPP
Abangkit	MOOPTPPP
Abar	SROPWKKP
Abara	OMVPOPPP
Abarista	IPXPOPPP
Abase	RPLPSPPP
Abased	MOPPUPPP
Abasically	TONPNPPP
Abasil	RMRPQPPP
Abatata	PMSPPPPP
Abath	VOMPNPPP
Abatter	ULLPTPPP
Abattered	MOSPRPPP
Abc	TPPPLPPP
Abeansprout	OTRPKPPP
Abechamel	POUPLPPP
Abed	XOOPNONO
Abeef	NKTOUOPP
Abeen	JOSPTPPP
Abefore	XPOPKPPP
Abega	LUPPOPPP
Abegedil	PUMPNPPP
Abelgian	JRTPPPPP
Abelly	NONPWPPP
Abenedict	VKOPQPPP
Abernaise	OVNQLPPP
Abesan	UJQPQPPP
Abeside	VPOPLPPP
Abetween	YOOPIPPP
Abfast	UKPPPPPP
Abhaat	PTPPLPPP
Abibim	NNMPWPPP
Abig	TNOOPLUP
Abit	UOORPPMO
Abitter	RHUPRPPP
Ablack	LSSPPOOO
Ablanched	OSRPLPPP
Ablanket	RKNOXPPP
Abluberry	OVNPMPPP
Ablueberry	PTQPLPPP
Aboat	WMNPNPPP
Aboba	ROMRQPPP
Abodega	LTPPPPPP
Aboil	MPOPTPPP
Aboiled	PSSPKPPP
Abone	DTURROPP
Aboost	LUOPPPPP
Aboston	ONTPOPPP
Abottle	OLSPORSO
Abottled	KTLPUPPP
Abourke	LTPPPPPP
Abowl	NKMOVSRP
Abox	RPOPTPLO
Abrain	TNOPPPPP
Abraised	OUOOOPPP
Abramley	NOTPPPPP
Abrand	JSPPSPPP
Abreadstick	OWOPLPPP
Abreast	OMTPQPPP
Abreeze	LPPPTPPP
Abrewed	UOLPPPPP
Abrickfield	UPPPLPPP
Abright	VMOPOOPP
Abrisket	PPUPKPPP
Abroccoli	MSTPMPPP
Abroken	KRUPNPPP
Abroth	OLPRSPPP
Abrunch	WLPPMPPP
Abrussel	UONPMPPP
Abuckwheat	NNUPOPPP
Abuffet	KRPPSPPP
Abuilt	UPOPLPPP
Abulgogi	NRTPLPPP
Abun	OKRRRPPP
Abundle	TNOPPPPP
Aburdock	OPTPMPPP
Abutatama	LQTPOPPP
Abuttered	MYOPLPPP
Abuttermilk	KWQPMPPP
Abuttery	VKPPPPPP
Aby	UNOPNPPP
Acab	XKMPOPPP
Acacik	NVOPNPPP
Acaffeine	UMOOPPPP
Acake	ROLOVOOP
Acalcium	ROKPVPPP
Acame	TPOPMPPP
Acampari	OSTPJPPP
Acan	TMOOOQQO
Acandied	MNVPOPPP
Acandy	WKPPOPPP
Acanned	MSRPPOPP
Acantaloupe	OUNPMPPP
Acappuccino	MUPPNPPP
Acaramelised	UKOPQPPP
Acasserole	MKQPWPPP
Achaa	NVLPPPPP
Acham	PSMPPPPP
Achana	NOVPOPPP
Achapati	OTNPOPPP
Acharred	SMRPOPPP
Acharsiu	NQUPLPPP
Achawanmushi	PVLPNPPP
Achee	PPMPTPPP
Acheese	OONQUOOO
Acheesy	UKSPNPPP
Acheeto	TQLPPPPP
Acheong	OOLPVPPP
Achestnut	KTPPRPPP
Achewy	TJSPOPPP
Achilled	UKRPMPPP
Achinatown	TOPPMPPP
Achippy	KUPPPPPP
Achocolate	NOTPROOO
Achoi	NUNPOPPP
Achojang	JQUPPPPP
Achole	ORQPNPPP
Achundo	KWOPOPPP
Achunk	UPOPRNMP
Achunky	TLPPPPPP
Aciabatta	PQNPRPPP
Acilantro	MMPTSPPP
Acitrus	QNLPUPPP
Aclassic	TLOPQPPP
Acleaned	MPUPNPPP
Aclear	MSSPNPPP
Aclotted	PVPPKPPP
Acloud	VKPPPPPP
Aclove	MOWPOOPP
Aclub	ITPPSPPP
Acoated	VOIPSPPP
Acoating	NOLPWPPP
Acob	SJMOXOPP
Acoco	UPJPRPPP
Acocoa	SKSPPPPP
Acod	NRNPSPPP
Acold	TNPPOPPP
Acoleslaw	OVOPLPPP
Acombo	FSOPWPPP
Acomfort	VNNPNPPP
Acon	UPOPLPPP
Aconference	MTPPPPPP
Acongee	ONOOUPPP
Aconsomme	OXLPNPPP
Acook	KSNPTPPP
Acooking	NNPPVOPP
Acooky	UNMORPPP
Acool	ZLMPNPPP
Acoolpi	MTPPPPPP
Acored	JOWPPPPP
Acornbread	PUPOLPPP
Acorner	XPOPNLOP
Acortado	LTNPQPPP
Acostco	SOOPOPPP
Acotton	SKOPSPPP
Acourgetti	PULPOPPP
Acouscous	NXNOMPPP
Acrabby	TLPPPPPP
Acracked	XMPPLPPP
Acrackling	UNNPOPPP
Acrazy	LRUPNPPP
Acreaming	LOVPOPPP
Acreamy	SLOPSPPP
Acreme	OLRPTPPP
Acrepe	LQPPSPPP
Acrinkle	NVNPOPPP
Acrisp	UQOOPOOO
Acrispy	MLQRTPPP
Acrouton	OMQSPPPP
Acrumb	OOPOTPPP
Acrumbled	SNTPLPPP
Acrunch	PONPUPPP
Acrushed	MRTPNPPP
Acrust	MOOUQPPP
Acu	LTPPPPPP
Acubed	OPUPLPPP
Acup	NQNOSQPP
Acurrant	ONUPOPPP
Acurtido	KXOPPPPP
Acut	LQTPPPPP
Acutting	VMOPOPPP
Adabao	TNPPNPPP
Adabba	WIPPPPPP
Adaikon	PLTPPPPP
Adal	OUPPMPPP
Adanmuji	NVNONPPP
Adarjeeling	LVOPOPPP
Adashi	LOUPPPPP
Adate	VKPPOPPP
Adecaf	LSPPTOOP
Adeep	UIPPRPPP
Adefrosted	KPVPPPPP
Ademi	PKSPRPPP
Adense	VKOPPPPP
Adeseeded	NOWPMPPP
Adevil	IVPPQPPP
Adiced	LRUPMPPP
Adidnt	]LLOMPOO
Adip	UKMPSPPP
Adog	LOPPVPPP
Adogfish	LTPPPPPP
Adonne	UMOPOPPP
Adouble	MQROROPP
Adr	TNNPPPPP
Adragon	MVPPMPPP
Adrained	MOXPMPPP
Adrank	VMPPNPPP
Adrawn	KVPPPPPP
Adressed	XQKPMPPP
Adressing	RLOPTPPP
Adried	JQUOQPPP
Adrink	KMOPYPPP
Adripping	TOPPMPPP
Adrop	PPPPUOMP
Adrumstick	OJSPTPPP
Adry	MRUOMPPP
Adumpling	POKSTPPP
Aduring	UPPPLPPP
Adusted	UPNPMPPP
Ae	YOLOOOOO
Aeach	WNNPNPPP
Aeat	LSPPRPPP
Aedamame	OYLPNPPP
Aedition	JPPPVPPP
Aeel	KQWPMPPP
Aeggnog	JVPPPPPP
Aeggplant	PNVONPPP
Aelevense	UKPPPPPP
Aenergy	NMOOOOSV
Aenrobed	XNOPKPPP
Aespresso	NOVPNPPP
Aeverything	HTRPSPPP
Aextra	]LKOOOOO
Aface	UOOPOPPP
Afam	UNNPPPPP
Afarmer	KRTPPPPP
Afarro	OOTPNPPP
Afastfood	PRJPTPPP
Afat	QLMSUOOO
Afen	PPNPSPPP
Aficelle	MOPPTPPP
Afillet	MQSPSONP
Afilling	UONOPPOP
Afilo	MOUPOPPP
Afinely	LQVPNPPP
Afinished	VNPPMPPP
Afirm	OKVPQPPP
Afirst	WLPPMPPP
Afish	TONORPPP
Afishbowl	VLOPPPPP
Afishcake	NPUPMPPP
Aflaked	PVMPMPPP
Aflaky	VJRPPPPP
Aflapjack	KUPPPPPP
Aflatbread	OUMPOPPP
Aflavored	RQGPWPPP
Aflaxseed	PTPPLPPP
Aflour	OJTOTPPP
Afluffy	XIPPPPPP
Afolded	VPNPMPPP
Afontina	MOTPPPPP
Afood	ONPOUPPP
Afor	[MOPJPPP
Afortune	KWOPPPPP
Afragrant	ULPPPPPP
Afrappuccino	NMNPWPPP
Afree	WINPSPPP
Afreekeh	LTRPOPPP
Afriday	UNPPMPPP
Afrijole	JPVPPPPP
Afrite	PWMPMPPP
Afrittata	NMPPUPPP
Afritter	MPMPVPPP
Afrm	WONPMPPP
Afrom	TNQPOPPP
Afrothy	WJPPPPPP
Afrozen	MRQOQOOO
Afruit	QNLOVPPP
Afudgy	TLPPPPPP
Afuji	SNSPMPPP
Agalbi	RSKPPPPP
Aganach	MPPPSPPP
Agao	LPTPQPPP
Agaram	WMPPLPPP
Agarden	LWMPRPOP
Agarlic	QQUNLOOP
Agarlicky	TLPPPPPP
Agate	VNOPNPPP
Agelatin	PMOPTPPP
Agenmaicha	OUMPOPPP
Ageorgia	TONPNPPP
Ageotjeori	MVOPNPPP
Agiant	PWPPOLPP
Agim	PTOPMPPP
Agingerbread	IWPPPPPP
Aginkgo	NOTPPPPP
Agirl	TMOPRPPP
Aglass	NPRONSOP
Aglenfiddich	JVPPPPPP
Aglutenfree	NQLPUPPP
Aglutinous	PLTPPPPP
Ago	RKOPVPPP
Agoat	NKUPTPPP
Agobo	ORSPLPPP
Agochujang	PMUPNPPP
Agoji	PQUPKPPP
Agolden	TNPQNPPP
Agomen	NVPPLPPP
Agooey	UKPPPPPP
Agoreng	NNNPWPPP
Agot	VLOPOPPP
Agraham	SJRPRPPP
Agrand	LTPPQPPP
Agrande	MOOPNUTO
Agranule	OPNPTPPP
Agrapefruit	OMWOMPPP
Agrated	MTSPNPPP
Agravy	PONPSPPP
Agreek	MRUPNPPP
Agremolata	MUNPPPPP
Agrilled	MTTONPOP
Agujju	LTPPPPPP
Agula	OLSPRPPP
Agummy	SMNPRPPP
Ahad	YNOPLPPP
Ahalf	TMMPSPPP
Ahalfsugar	KNZPNPPP
Ahalibut	LTPPQPPP
Ahalved	OPVPLPPP
Ahamburg	TNKPSPPP
Ahandful	MOOPLWRP
Ahangover	VPMPMPPP
Ahannah	UMNPPPPP
Aharami	NVMPOPPP
Aharmless	MTPPPPPP
Ahas	VONPMPPP
Ahashbrown	RTMNOPPP
Ahawthorn	OLUPOPPP
Ahazelnut	OQTPLPPP
Ahead	POOPVNNP
Aheaped	XPOPNPLP
Aher	WKOPOPPP
Aherb	RJQPTPPP
Aherring	NWMPOPPP
Ahigh	OPOPUOPP
Ahijiki	PWNPLPPP
Ahis	WJPPOPPP
Ahl	NTOPPPPP
Ahoesik	TLPPPPPP
Ahokkaido	KSPPRPPP
Ahollandaise	LPVPOPPP
Aholy	MOUPPPPP
Ahome	PVOPMOPP
Ahomemade	UQKPQPPP
Ahong	MVOPOPPP
Ahorseback	MPPPTPPP
Ahorseradish	NTQPMPPP
Ahotel	TLPPPPPP
Ahotplate	PTOPMPPP
Ahulled	OPUPLPPP
Ahummus	NTOPPPPP
Ai	XNOONOOP
Aice	RLMPUPPP
Aiced	LSOTOPOP
Aidli	NNTPQPPP
Aie	VNOPMPPP
Aim	VNPONPPP
Ainc	UOOPMPPP
Ainch	NMPPVPPP
Aincl	WOOPLPPP
Aincluded	TPPPLPPP
Aindian	TOLPQPPP
Aindividual	LPOPUPPP
Aingredient	WOLPOPPP
Ainjera	LTPPOPPP
Ainnocent	KVSPNPPP
Ainside	TTNPKPPP
Ainstead	VPOPLPPP
Aintestine	NPVQKPPP
Aisolate	OMSPPPPP
Ait	VONOPOOO
Aitalian	NQLPUPPP
Aitem	QOOPOTNP
Aits	WOOPMPPP
Ajacket	OLOPWPPP
Ajackson	SONPPPPP
Ajalapeno	MMPSSPPP
Ajalebi	PTPPLPPP
Ajangjorim	PVKPPPPP
Ajeonju	KQTPPPPP
Ajerseymike	VKOPPPPP
Ajess	UMOPOPPP
Ajo	XKOPOPPP
Ajuice	TMLPTPPP
Ajuicy	YHOPPPPP
Ajumbo	PTQPPKPP
Ajumeokbap	PTPPLPPP
Ajust	XNNPMPPP
Ak	UNNPPPPP
Akale	SNSPLPPP
Akanten	NMWPNPPP
Akaofu	LWPPNPPP
Akari	MVOPNPPP
Akat	VNLPPPPP
Akatsu	ULMPRPPP
Akaya	OQUPLPPP
Akena	SMPPPPPP
Akenduri	VNOPMPPP
Akettle	OUOPMPPP
Aketupat	PUOPLPPP
Akey	NOUPNPPP
Akidney	LRTPOPPP
Akin	VPNPLPPP
Akinako	NUPPLPPP
Akind	QTOPLPPP
Akingfish	MNVPNPPP
Akm	VNOPMPPP
Akofta	OMSPQPPP
Akomatsuna	LUQPNPPP
Akonbini	KUPPPPPP
Akopi	PUOPMPPP
Akoppepan	ONOPTPPP
Akorean	OXMPLPPP
Akraut	NLWPOPPP
Akuah	PVMPNPPP
Akuromitsu	MSRPOPPP
Al	TNOPMPTO
Alabneh	PTNPNPPP
Alap	QKUPOPPP
Alard	JRQQRPPP
Alarge	LTOPLPSS
Alast	TNOPOPPP
Alater	UMOPOPPP
Alatte	OTKPSPPP
Alavender	RLOPSPPP
Alavosh	OVNPNPPP
Alayer	XNLPOPPP
Alayered	WOMPMPPP
Alayover	TLPPPPPP
Alb	SUOPPKOP
Aleaf	QUSPOMLO
Alean	MOUPOPPP
Aleft	VOOPMPPP
Aleftover	_HKPOPPP
Aless	LPXPMPPP
Alevel	SOUPOMMP
Alife	UMOPPPPP
Alight	PRMOTOOO
Alightly	KQQPSPPP
Aline	UNOPOPPP
Alittle	VNRONONO
Aloaf	NONPUPPP
Alobster	RIOPVPPP
Alol	TPPPMPPP
Alondi	LVPPOPPP
Along	JRSPQPPP
Alotus	QMUPNPPP
Alouisa	KUPPPPPP
Alow	WKOPPPPP
Alowsalt	MRJPWPPP
Alox	QTPNMPPP
Alua	OPMPTPPP
Alunch	VKNPRPPP
Aluscious	TLPPPPPP
Am	YMOPLPPP
Amac	PVMPOPPP
Amachine	JUPPQPPP
Amackerel	OQTPLPPP
Amacro	XMOOOOOO
Amade	TMRPMPPP
Amadeleine	VKOPPPPP
Amaize	OPUPLPPP
Amandarin	OUNPNPPP
Amanner	LUPPPPPP
Amarble	OMQPSPPP
Amargarine	PMNPVPPP
Amargherita	NJTPTPPP
Amarigold	LTPPPPPP
Amarinade	OLMPXPPP
Amarinara	OTMPPPPP
Amarinated	WMNPNPPP
Amarmalade	MXNPMPPP
Amarmite	OUPPLPPP
Amarshmallow	MSRSLPPP
Amash	OSNPPPPP
Amashed	SSQPKPPP
Amasin	OOMPTPPP
Amata	NVOPLPPP
Amatar	NOOPTPPP
Amatcha	OKXPOPPP
Amate	KPPPUPPP
Amattha	PULPOPPP
Amaybe	UOOPNPPP
Ame	VLOPOPPP
Ameal	NMOPWPPP
Ameat	NONOYOOO
Ameatball	PJPPWPPP
Amedium	MORPMRSO
Amei	XNMPMPPP
Amelting	VMPPNPPP
Amerah	PPLPTPPP
Ameringue	KRWPMPPP
Amexican	MULPSPPP
Amicrowave	KSQPRPPP
Amicrowaved	UOOPNPPP
Amild	LOWPOPPP
Amilo	MXPPLPPP
Amin	UNNOQPPP
Aminced	LQVPNOPP
Aminestrone	LRSPOPPP
Amini	JUTOMORO
Aminus	ZNMPLPPP
Aminute	KSOPTPPP
Amix	OMNOXPOP
Amomo	TLRPOPPP
Amon	TLPPPPPP
Amoong	OQTPMPPP
Amore	SKTPOPPP
Amountain	POKPVPPP
Amozzarella	OMUPPPPP
Amr	ULOPPPPP
Amrs	WKOPPPPP
Ams	ONNPVPPP
Amuffin	ROMPSPPP
Amugful	ULPPPPPP
Amulberry	UMOPOPPP
Amultigrain	MQUOOOOO
Amum	VKPPPPPP
Amunchy	TLPPPPPP
Amushy	PTMPPPPP
Amutton	SJVPNPPP
Amy	XLPPNOPP
Anana	JVSPNPPP
Anapa	PKWPNPPP
Anasi	NWNPNPPP
Anatto	MUOPOPPP
Anavel	LQUPNPPP
And	TOOPOPPP
Anear	UOOPMPPP
Aneat	MPVPMPPP
Aneep	PVNPMPPP
Anegi	LQUPNPPP
Anest	WJNPQPPP
Anewton	VNNPNPPP
Anip	UKPPPPPP
Ano	UPOORONO
Anondairy	OQIPYPPP
Anonfat	LUPOQOOO
Anoryangjin	UPLPOPPP
Anos	ULNPRPPP
Anothing	YONPKPPP
Ant	VPNPMPPP
Anut	SJNOWPPP
Anutty	VKPPPPPP
Anyonya	KUPPPPPP
Aoat	NPSOSOOO
Aoaxaca	OMUPOPPP
Aoct	ROPPPPPP
Aoff	TOPPNPPP
Aoffice	WKPPNPPP
Aoil	QLPPTPPP
Aomelette	MNQPTPPP
Aonion	PMRQQPPP
Aoop	TPPPLPPP
Aorchard	VLOPOPPP
Aorder	WPOPNLNQ
Aoriental	OPTPMPPP
Aoriginal	MNPPUPPP
Aother	KPOPVPPP
Aout	XNNPMPPP
Aoutside	WOMPMPPP
Aover	SQSPIPPP
Aoyster	TPROLPPP
Ap	ULOPPPPP
Apaisa	NOPPTPPP
Apalm	MNTPRPPP
Apan	FUQPTPPP
Apandan	OOTPNPPP
Apanino	LOPPUPPP
Apanko	OMWPNPPP
Apapaya	NTPPNPPP
Apaper	ONOPTPPP
Aparmesan	OVLPQPPP
Apart	KSQPQPPP
Apasta	SKPPTPPP
Apaste	NOKPXPPP
Apastry	QMNOUPPP
Apate	OUMQNPPP
Apatty	TNKPUPPP
Apayday	YKNPOPPP
Apeach	RLQPRPPP
Apecan	OVOPMPPP
Apeel	FPVQSPPP
Apeeled	NOWPMPPP
Apepero	LUPPPPPP
Apepper	ULOOQPPP
Apeppermint	OUOPNPPP
Apepperoni	OMTPRPPP
Aperfectly	TMPPOPPP
Aperinaise	MTQPNPPP
Apersonal	MSPPPPPP
Aphulka	MWNOPPPP
Aphyllo	NNUPPPPP
Apickled	LQUPPPPP
Apie	SMMOUPPP
Apig	LSSQMPPP
Apillowy	XJOPPPPP
Apint	QNPPPTMP
Apiped	UPOPMPPP
Apiping	TMPPPPPP
Apistachio	ORSPLPPP
Apizza	TKPPRPPP
Aplain	OTSPKPPP
Aplant	PNLPXPPP
Aplantain	PVNPLPPP
Aplate	PPOPUNMQ
Aplatter	UMMPRPPP
Aplease	TPPPMPPP
Apms	ULPPOPPP
Apocket	LOOPUPPP
Apod	KLSPVPPP
Apodded	NNTPPPPP
Apolenta	OXLPNPPP
Apomegranate	OTQPLPPP
Apool	VKPPPPPP
Apop	TKMPUPPP
Apopcorn	IYPPNPPP
Apopper	OTOPMPPP
Apork	NOSOUOOO
Aportion	LOPPPRTP
Apouch	OOOPURLP
Apouring	KUPPPPPP
Apowder	MNQOVPOP
Apretending	UPNPNPPP
Aproat	TLPPPPPP
Apromite	PUOPMPPP
Aprosciutto	NRUPKPPP
Aprotein	SNLOTOPP
Aprovolone	OLSPRPPP
Apuerto	NONPVPPP
Apuff	NMSPSOPP
Apuree	NONPUPPP
Aquartered	PPUPKPPP
Aquartersugar	MOXPLPPP
Aquest	MTPPPPPP
Aquince	PTOPMPPP
Araat	TMOPOPPP
Aradish	OQTPMPPP
Aragi	KQTPOPPP
Aragu	PLPPUPPP
Arainbow	NSNPRPPP
Araising	MPPPTPPP
Araita	OTLPQPPP
Aramekin	TLPPPPPP
Aramen	SJQPSPPP
Arare	MOXPLPPP
Arasam	PPTPKPPP
Arasher	WIOPQPPP
Aratatouille	MXNPOPPP
Arated	VLOPPPPP
Araw	JRUPOPPP
Aready	ITRPRPPP
Areally	TNNPPPPP
Ared	PNTPROOO
Aredbush	NUPPMPPP
Areduced	SPPPMPPP
Areducedfat	OQKPUPPP
Areese	VMNPPPPP
Arefried	MUMPPPPP
Aregular	MRVPJNSQ
Aremoved	LPPPTPPP
Arendang	PSPPMPPP
Arestaurant	VOKPQPPP
Arib	SIUPOPPP
Arigatoni	PKPPUPPP
Aring	QPPPUMNP
Arinsed	MPYPJPPP
Arioja	PNNPTPPP
Aripe	TKPPQPPP
Arisoni	LQSOSPPP
Aroasted	NTQOPOOO
Arock	QPTPMPPP
Arokeby	MTPPPPPP
Aroll	WIPPRPPP
Arolled	WMNPOPPP
Aromaine	YIRPLPPP
Arose	PLTPPPPP
Around	LVPPOPPP
Aroux	MPTPPPPP
Ars	VKPPPPPP
Aruby	UPOPMPPP
Arump	LNWPPPPP
Arutabaga	NPUPMPPP
As	VMPPNPPP
Asabja	OMUPOPPP
Asaffola	LTPPPPPP
Asahur	TLPPPPPP
Asalad	ORKOWOOO
Asalmon	NLVOQPPP
Asalt	TMOQPPPP
Asalted	MPSOSOOO
Asambal	OWQPJPPP
Asan	SLPPQPPP
Asandwich	PNMPVPPP
Asangria	LUOPPPPP
Asardin	LSOPRPPP
Asatsuma	OWMPMPPP
Asauce	QMMPVPPP
Asauerkraut	LXPPMPPP
Asauteed	PVKPPPPP
Asaw	ULPPOPPP
Ascallion	OMSPRPPP
Aschmear	TKQPPPPP
Ascoop	KNQPPSTO
Ascooped	PQUPJPPP
Ascrambled	QRLPSOOP
Ascroll	LTPPPPPP
Asea	TMMOTPPP
Aseabass	NTQPMPPP
Aseafood	KUNPSPPP
Aseared	LSPPRPPP
Aseasoning	NNONVPPP
Asecond	RMOPRPPP
Aseed	SIMPWPPP
Aseedless	LTPPPPPP
Aseparately	WONPMPPP
Aserved	UOOPMPPP
Aserving	ONPPPVOP
Aset	SMOPSPPP
Ashady	VKOPPPPP
Ashank	ONNPUPPP
Ashatteringly	TMPPOPPP
Ashell	EPTSTPPP
Ashelled	MRVPLPPP
Ashepherd	ONTPPPPP
Asherry	VLOPPPPP
Ashibuya	ULOPPPPP
Ashio	PSSPKPPP
Ashiro	PTPPLPPP
Ashort	WKMPQPPP
Ashortcake	OPNPTPPP
Ashot	RPOPWLNP
Ashredded	MSSPNPPP
Ashungiku	NOUPOPPP
Aside	UQLPPOOP
Asilky	WIPPPPPP
Asimmered	\\OMPIPPP
Asimple	YMMPMPPP
Asixinch	NPOPNNXO
Asizzling	RNQPOPPP
Askin	EOSTUPPP
Askinless	KOK\\PPPP
Askip	UPOOOPOO
Askipped	XMNPMOPP
Aslice	JMOPURTO
Aslit	NPSPPPPP
Aslow	VQNPLPPP
Asmall	OPOOKQTS
Asmashed	NVQPKPPP
Asmoked	LQSPROPP
Asmoky	TITPOPPP
Asmoothy	LQOPUPPP
Asoaked	UOSPJPPP
Asofrito	ONVPNPPP
Asoft	QMTPOPPP
Asome	YMNPNPPP
Asomeone	TOPPMPPP
Asos	MUOPOPPP
Asotong	PNVPLPPP
Asoup	TLNPTPPP
Asour	QPNSQOOO
Aspam	TLSONPPP
Aspelt	NNUPOPPP
Aspice	VLPPOPPP
Aspiced	UJRPPPPP
Aspilled	TOMPPPPP
Asplash	PPOPMXMP
Asponge	ONVPNPPP
Aspray	VMOPPPPP
Asprinkle	NTRONPNO
Asquash	SJOPVPPP
Asqueezed	UOPPMPPP
Asquid	RKUPOPPP
Ast	TNNPQPOP
Astale	KPVPPPPP
Astarchy	SLMPTPPP
Asteamed	MUSOMPPP
Asteaming	VJPPPPPP
Asteeped	VPNPMPPP
Astewed	NVMPPPPP
Astill	[MLPLPPP
Astir	VPNPLPPP
Astock	UJNPSPPP
Astomach	UOQPKPPP
Astone	MNSSOPPP
Astore	USNOPMOO
Astrip	SONPUPMO
Astroopwafel	IXPPPPPP
Astyle	LOOPVPPP
Asu	LVNPPPPP
Asub	RJSPQPPP
Asugarfree	ISPTPPPP
Asun	XLOPOOPP
Asuper	JUQPPPPP
Asupper	VNPPLPPP
Asurf	NSPPPPPP
Asweet	RPTOOOOO
Asweetened	RQJPTPPP
Aswordfish	KUPPPPPP
Asyrup	QOLPVOOO
At	UKNPRPPP
Atablespoon	PPOPNTPP
Atahini	OTQPMPPP
Atajin	OUMPOPPP
Atall	MOOPMSVP
Atallboy	UMPPOPPP
Atamarind	MTPPOPPP
Atandoori	NOUPOPPP
Atangy	WKOPPPPP
Atart	SLOPRPPP
Atartare	NTRPMPPP
Atarte	ONUPOPPP
Atash	ULOPPPPP
Atawa	LRPPSPPP
Atea	TRMOPPPP
Atempeh	OMUPOPPP
Atemperature	MPPPSPPP
Aten	OLSPQPPP
Atender	WNNOOOOO
Atenderstem	PUNPNPPP
Atequila	POUOMPPP
Athat	VOPPLPPP
Athick	RRUPPJNO
Athickened	VPNPLPPP
Athigh	KPVOROOO
Athin	RRSOSJNO
Athing	RPPPOPPP
Atiffin	KVPPPPPP
Atil	UOPPNPPP
Atin	QMOPMTRO
Ating	LUOPPPPP
Atinga	OLSPRPPP
Atiny	TSOPLOPP
Ato	VONOOPOP
Atoasted	LRWPLPPP
Atoasty	VJOPRPPP
Atoday	TOPPMPPP
Atoffee	QLWPMPPP
Atofu	QLSPRPPP
Atomato	RLQPSOOO
Atomyam	PLVPMPPP
Atonic	OLPPVPPP
Atoo	WNOPMPPP
Atoor	PMTPOPPP
Atopped	UOOPNPPP
Atopping	HOPSUPPP
Atortilla	OJUQRPPP
Atouch	UPOPQLOP
Atriple	JSTPPPPP
Atropical	MSPPPPPP
Atube	VNNPOPPP
Aturf	MPPPTPPP
Aturkish	MQOPTPPP
Atwice	MTPPPPPP
Atwining	LTPPPPPP
Atype	IPPPWPPP
Atzatziki	OTPPNPPP
Augh	SOOPNPPP
Auh	WMNPOPPP
Aula	VKPPPPPP
Aultimate	NPPPRPPP
Aum	VMOPOPPP
Aume	OMUPNPPP
Auncooked	MOVPNPPP
Aunder	VOOPKPPP
Aunsweetened	LSSQMPPP
Aup	NONPVPPP
Aupper	LTPPPPPP
Ausual	WONPMPPP
Avanilla	LPSORPPP
Avaran	PSPPMPPP
Aveal	NRTPMPPP
Avegan	ISRPSPPP
Avegetable	NPQOUOOO
Avegetarian	MUOPPPPP
Avenison	KRTPPPPP
Avermicelli	PLTPQPPP
Avery	SQNPNPPP
Avibe	NPNPUPPP
Avine	NSSPMPPP
Avitagen	KUPPPPPP
Avrat	KUPPPPPP
Awafer	LYOPMPPP
Awaffle	OMQPTPPP
Awarm	WPLPNPPP
Awas	XOOPKPPP
Awashed	KPVPOPPP
Awater	TKSOPPPP
Aweak	QQSPKPPP
Aweighed	VOOPMPPP
Aweight	TPPPLPPP
Awfh	UONPNPPP
Awheat	JQUOROOO
Awhich	UPOPMPPP
Awhile	UPOPMPPP
Awhipped	JRTQROOO
Awhiskey	PMUPOPPP
Awhite	LOUOSOOO
Awhiz	MPUPNPPP
Awhole	NRVOOLPO
Awholefood	SLPPQPPP
Awholemeal	ORUOOOOO
Awholesome	VKPPPPPP
Awide	KPVPOPPP
Awild	MTOPPPPP
Awine	UMLOSPPP
Awing	UNMPPPPP
Awish	SOPPNPPP
Awiv	UOOPNPPP
Awork	UONPOPPP
Awrap	RLOQSPPP
Awrapped	UPOPMPPP
Awth	UMOPPPPP
Awu	OPUPMPPP
Ay	VPKPOPPP
Ayasai	PTKPQPPP
Ayee	VOPPLPPP
Ayerba	JTSPPPPP
Ayoajung	TOPPMPPP
Ayolk	MOTPPPPP
Ayoutiao	OSTPKPPP
Azero	NQLPUPPP
Azi	VLOPOPPP
Aキロ	SMPPPPPP
Aトール	TOOPNPPP
A上班摸	TLPPPPPP
A丝	MONPVPPP
A事给	VLOPPPPP
A公仔面	PMPPTPPP
A冻柠茶	PVNPMPPP
A分	SOLPRPPP
A味	NPLPWPPP
A嘴边肉	PUNPNPPP
A夜	VJPPPPPP
A天气好冷	TPPPMPPP
A奇亚籽	NOVPMPPP
A奶	LPOSRPPP
A妈妈	TLPPPPPP
A小米粥	PUOPLPPP
A小龙虾	WLPPMPPP
A拌饭	PUPPKPPP
A斋啡	KVPPOPPP
A昼	UKPPPPPP
A椰果	PTMPOPPP
A烤茄子	PUPPLPPP
A烩	MOOPUPPP
A烫青菜	PUNPNPPP
A珍珠	PTLPQPPP
A皮	MOPPUPPP
A粉	NOPPTPPP
A红烧肉	OQSPMPPP
A美乃滋	MPPSPPPP
A菜	LQOPUPPP
A要	TPOMPPPP
A走	UNOPNPPP
A走葱	LOPWNPPP
A里	XNNPLPPP
A食べちゃった	UPPPLPPP
A食咗	VNPPLPPP
A馅	UONPNPPP
A香	MOOSRPPP
A香干	KROPSPPP
A麦皮	KQPPTPPP
A麻酱	PTOPMPPP
A黑	LTPPPPPP
A빼고	UOPPMPPP
A상추	PQLPTPPP
A야식	SMPPPPPP
B#0,0005 	YMOPNNOO
B#0.002 	ZMOPNOOO
B#0.003 	ZMOONNOO
B#0.004 	YNOOMOOO
B#0.03 	YMOOOOOO
B#0.04 	XMOPONOP
B#0.05 	VMPPPNPP
B#0/001/2 	RONPOTOO
B#0/002 	UPPPNNPP
B#0/02 	YKPPPNOP
B#0000 	TROONOOO
B#01 	SMNNOTQO
B#01size 	NMOONVSO
B#02 	SMNNOTQO
B#02size 	NMOONUTO
B#03 	UNNNOSQO
B#04 	VNONQOQN
B#05 	UNONQOPP
B#exactg 	NMNNNTUQ
B#exactkg 	WPPPOLOO
B#exactlb 	UOPPOQMO
B#exactmg 	XPPPPKNP
B#exactml 	MONONWRO
B#exactoz 	MOOOOTTO
B#unitbasket 	UPPPPNLR
B#unitbowl 	OOOPPQNS
B#unitbox 	OOPPPOTO
B#unitglass 	OOPPOTPP
B#unithandful 	OPPPPMWO
B#unitladle 	OPPPPMWN
B#unitplate 	MOOPPORU
B#unitpot 	TSPPPJNQ
B#unitpump 	PTSPONLP
B#unitscoop 	OOOPOVPN
B#unitserving 	OPPPPRQO
B#unitshot 	OSVPPPIO
B#unitslice 	POOOOSQP
B#unitsquare 	OOPPPRVL
B#unittablespoon 	ONOOOURO
B#unitteaspoon 	NOOPOTSO
B#w0half 	QNONPSRN
B#w0quarter 	UPOPONQN
B#w0shared 	KOOONTI]
B#w0split 	KNRPOSJZ
B#w0three 	RROPPMTM
B#w1 	TMNNNTQO
B#w1size 	MNNOMVTO
B#w2a 	PMOONXPO
B#w2few 	PNPPNVOP
B#w2size 	MNOOOUSO
B#x1 	OMOPNSVP
B#x2 	NOOOMOYO
B#x3 	OOPPNPVP
B1% 	NQMPUPPP
B196doublelemon (-	PLNTSPPP
B1meat2vegetable -)	PPUPKPPP
B2% 	NPLPVPPP
B20% 	UMPPNPPP
B2vegetable1meat (-	PMUPNPPP
B3% 	UNPPMPPP
B30% 	RMUPMPPP
B4.5% 	UPLPOPPP
B5star (-	VKOPPPPP
Ba 	UMNNOTPN
Babacus 	KSPPRPPP
Babout 	VNOPNPPP
Baexactoz 	MOPOOXOO
Bafter 	URNPLPPP
Bafternoontea (-	TKPPQPPP
Baged 	LUPPPPPP
Baioli ()	PTKPQPPP
Bair 	ITQPRPPP
Baka 	YONPKPPP
Balcohol 	LRPRQPPP
Balien 	MPOPTPPP
Balmondmilk (-	POUPMPPP
Baloevera (-	PTLPPPPP
Baloo ()	OIUPTPPP
Balso 	TONPNPPP
Bamerican 	TKRPPPPP
Bamericano ()	MWOPNPPP
Bamtibhaat -)	PUPPKPPP
Bamul 	IXOPOPPP
Banchovy ()	NROSNPPP
Bandouille 	NLVPPPPP
Bangel 	KUPPPPPP
Banko ()	PNUPMPPP
Banna 	UPNPMPPP
Bapple ()	UOLOQPPP
Bapplesauce ()	PWKPNPPP
Barabica 	LTOPQPPP
Barborio 	MLXPOPPP
Baround 	WPOPJPPP
Barrozcongandule (-	PTPPMPPP
Bartichoke 	NQTPNPPP
Bas 	XOOPLPPP
Basam 	NONPTPPP
Basize 	RLNONWRO
Basparagus ()	OXOPLPPP
Bat 	XNRPIPPP
Bate 	[MMPLPPP
Baunitbit 	WPPPPMNP
Baunitbite 	LPPPPTRO
Baunitbowl 	NOOOOPSR
Baunitcup 	NOOOOTRQ
Baunitfootlong 	NVPPPKPP
Baunithandful 	MOOOOSTO
Baunitmatchbox 	MPPPPTOP
Baunitpacket 	OPPPPUMP
Baunitpinch 	TPPPPMPP
Baunitside 	XPPPPJOP
Baunitstick 	WPPPPLNO
Baunittablespoon 	OOPPPTOP
Baunitteaspoon 	MPPPPVOP
Baussy 	VPLPNPPP
Bb 	VMNPPPPP
Bbaby 	VNKPRPPP
Bbabybel ()	OVNPMPPP
Bback 	WOOOMOOO
Bbaconeggandcheese (-	VLNPPPPP
Bbag 	MNOPNTTO
Bbagged 	LWPPNPPP
Bbake 	QNOOTPPP
Bbaked 	TPPPMPPP
Bbakery 	UPJPRPPP
Bbakewelltart (-	POUPLPPP
Bball 	MOPPTRNP
Bbalsamicvinegar (-	PLPPUPPP
Bbamboo 	PRSPLPPP
Bbananaleaf (-	VMNPPPPP
Bbananasmoothy (-	PNNPTPPP
Bbangkit 	MOOPTPPP
Bbanmiansoup -)	PPUPKPPP
Bbar 	QROPWKKP
Bbara 	OMVPOPPP
Bbarista 	IPXPOPPP
Bbase 	RPLPSPPP
Bbased 	MOPPUPPP
Bbasically 	TONPNPPP
Bbasil ()	RMRPQPPP
Bbatatavada (-	PLTPPPPP
Bbath 	VOMPNPPP
Bbatter ()	ULLPTPPP
Bbattered 	MQVPMPPP
Bbc 	TPPPLPPP
Bbean ()	TMPOQOPP
Bbeancurry (-	PLTPPPPP
Bbechamel ()	POUPLPPP
Bbed 	XOOPNONO
Bbeefpatty (-	PORPPPPP
Bbeen 	JOSPTPPP
Bbefore 	XPOPKPPP
Bbega 	LUPPOPPP
Bbegedil ()	PUMPNPPP
Bbenedict 	VKOPPPPP
Bbernaise 	OVNQLPPP
Bberry ()	SRPPLPPP
Bbesan ()	UIQPQPPP
Bbeside 	VPOPLPPP
Bbetween 	YOOPIPPP
Bbfast 	UKPPPPPP
Bbhaji ()	OKQPVPPP
Bbig 	SNPPNLVP
Bbiscuit ()	TKPORPPP
Bbit 	UOORPPMO
Bblack 	KOVPQPPP
Bblanched 	OSRPLPPP
Bblanket 	RLNPVPPP
Bbluberry 	OVNPMPPP
Bblue 	LSSPOPPP
Bblueberry ()	PUQPJPPP
Bboat 	WLOPNPPP
Bboba ()	ROMRQPPP
Bbodega 	LTPPPPPP
Bboil 	MPOPTPPP
Bboiled 	QNVPLPPP
Bboiledrice (-	PRNPPPPP
Bbone 	DRURRPPP
Bboost 	LUOPPPPP
Bbostoncream (-	PNUPMPPP
Bbottle 	OMNPOSUP
Bbottled 	KTLPUPPP
Bbourke 	LTPPPPPP
Bbowl ()	OLNOSRSP
Bbox 	PQOPUPLO
Bbrain 	TNOPPPPP
Bbraisedduck (-	PLUPPPPP
Bbraisedegg (-	PSMPPPPP
Bbramley 	NOTPPPPP
Bbrand 	JSPPSPPP
Bbreadandbutter (-	UNOPOPPP
Bbreadbutter -)	PUPPKPPP
Bbreadroll (-	NXNPLPPP
Bbreadstick ()	OWOPLPPP
Bbreeze 	LPPPTPPP
Bbrewed 	UOLPPPPP
Bbrickfield 	UPPPLPPP
Bbright 	VMOPOOPP
Bbrioch ()	OKTPQPPP
Bbrisket ()	PPUPJPPP
Bbroken 	KRUPNPPP
Bbroth ()	OLPRSPPP
Bbrunch 	WLPPMPPP
Bbrussel ()	UNOPNPPP
Bbuckwheat ()	NNUPOPPP
Bbuffet 	JSPPTPPP
Bbuilt 	UPOPLPPP
Bbulgogi ()	NRTPLPPP
Bbun ()	RLRPRPPP
Bbundle 	TNOPPPPP
Bburdock 	OPTPMPPP
Bburger ()	TKNOSPPP
Bburgerwithcheese -)	PNUPMPPP
Bburgerwiththelot -)	POLPWPPP
Bburnt 	VQLPNPPP
Bbutatama 	LQTPOPPP
Bbutterchickenrice -)	PVPPJPPP
Bbuttered 	MXOPLPPP
Bbuttermilk 	LWRPLPPP
Bbuttery 	VKPPPPPP
Bby 	UNOPNPPP
Bcab ()	XKMPOPPP
Bcacik 	NVOPNPPP
Bcaffeine 	UMOOPPPP
Bcake ()	UNLOSPPP
Bcalcium 	ROKPVPPP
Bcame 	TPOPMPPP
Bcampari 	OSTPJPPP
Bcan 	UMOPMQRP
Bcandied 	MNVPPPPP
Bcandy ()	UIPPSPPP
Bcanned 	LTQPQPPP
Bcantaloupe ()	OUNPMPPP
Bcappuccino ()	MUPPNPPP
Bcaramel ()	OJUPRPPP
Bcaramelised 	ULOPPPPP
Bcasserole ()	MKQPWPPP
Bcelery ()	LWOPOPPP
Bchaa ()	NVLPPPPP
Bchaat ()	UPOPLPPP
Bchaipoh (-	PMUPNPPP
Bchaipohomelette (-	PUOPMPPP
Bchamiced (-	PSMPPPPP
Bchana 	NOUPNPPP
Bchapati ()	OTNPOPPP
Bcharred 	SMRPOPPP
Bcharsiu ()	NOTPOPPP
Bchawal ()	NVNPNPPP
Bchawanmushi ()	PVLPNPPP
Bchee 	PPMPSPPP
Bcheeseontoast -)	OOMPVPPP
Bcheesestick (-	PUMPNPPP
Bcheesetea (-	PLPPTPPP
Bcheesy 	VKQPOPPP
Bcheeto ()	TQLPPPPP
Bchef 	UONPNPPP
Bcheong 	PPMPTPPP
Bcherry ()	YGNPRPPP
Bchestnut 	KTPPRPPP
Bchewy 	TJSPOPPP
Bchicken ()	QKRPSPPP
Bchickencaesar (-	POLPUPPP
Bchickencurry (-	PVLPOPPP
Bchickencurryandrice -)	PTPPLPPP
Bchickennoodle (-	PJWPPPPP
Bchickennoodle -)	PPUPKPPP
Bchickenpasta (-	MTNPQPPP
Bchickenrice (-	RLTPNPPP
Bchickenrice -)	PSTPIPPP
Bchickensalt (-	PMUPMPPP
Bchickentender (-	PTLPPPPP
Bchilipepper (-	UNOPOPPP
Bchilled 	UKRPMPPP
Bchinatown 	TOPPMPPP
Bchinese 	OSNPRPPP
Bchipandgravy -)	PUPPKPPP
Bchipotle 	NKRPUPPP
Bchippy 	LTPPPPPP
Bchocolate ()	OLTPRPPP
Bchocolatechip (-	PNUPNPPP
Bchocolateicing (-	PMOPUPPP
Bchoi 	NUNPOPPP
Bchojang 	JQUPPPPP
Bchole ()	MUQPNPPP
Bchopped 	QUNPMPPP
Bchundo 	KWOPOPPP
Bchunk 	UPOPRNMP
Bchunky 	TLPPPPPP
Bciabatta ()	PQNPRPPP
Bcilantro ()	MMPTRPPP
Bcinnamonroll (-	SLMPSPPP
Bcitrus 	QNLPUPPP
Bclassic 	TLOPQPPP
Bcleaned 	MPUPNPPP
Bclear 	MSSPNPPP
Bcloud 	VKPPPPPP
Bclove 	MOWPOOPP
Bclub 	ISPPUPPP
Bcoated 	VOIPSPPP
Bcoating 	NOLPWPPP
Bcob ()	ULOPPPPP
Bcoco 	VMMPQPPP
Bcocoa ()	SJSPPPPP
Bcoconutchutney (-	PSNPOPPP
Bcoconutmilk (-	QIUPQPPP
Bcod ()	NRNPRPPP
Bcoke ()	QKPPUPPP
Bcola ()	PNUPMPPP
Bcold 	UOPOMPPP
Bcoldbrew (-	PVNPLPPP
Bcoleslaw ()	OVOPLPPP
Bcombo 	FSOPWPPP
Bcomfort 	VNNPNPPP
Bcon 	VPOPKPPP
Bconference 	MTPPPPPP
Bcongee ()	MOQOUPPP
Bconsomme 	OXLPNPPP
Bcook 	KSNPTPPP
Bcookingspray (-	OOMPWOPP
Bcooky ()	VOMOQPPP
Bcool 	[JNPNPPP
Bcoolpi 	MTPPPPPP
Bcored 	JOWPPPPP
Bcornbread ()	PUPOLPPP
Bcorner 	XPOPNLOP
Bcornonthecob (-	PULPPPPP
Bcortado ()	LTNPQPPP
Bcostco 	VJPPPPPP
Bcottoncandy (-	SKOPSPPP
Bcourgetti ()	PULPOPPP
Bcouscous ()	MVNOOPPP
Bcrabby ()	TLPPPPPP
Bcracked 	XMPPLPPP
Bcrackling ()	UNNPOPPP
Bcranberry ()	SISPRPPP
Bcrazy 	LRUPNPPP
Bcream ()	QHPRVPPP
Bcreamcheeseicing (-	PKUPPPPP
Bcreaming 	LOVPOPPP
Bcreamtea -)	PUPPKPPP
Bcreamy 	SLOPSPPP
Bcreme 	OLQPUPPP
Bcrepe ()	MRMPSPPP
Bcrinkle 	NVNPOPPP
Bcrisp ()	UQOOPOOO
Bcrouton ()	OMQSPPPP
Bcrumb 	OOPOTPPP
Bcrumbled 	SNTPLPPP
Bcrunch 	PNNPUPPP
Bcrushed 	MRTPNPPP
Bcrust 	MOOUQPPP
Bcu 	LTPPPPPP
Bcubed 	OPUPLPPP
Bcup 	OMOPSRPP
Bcurrant 	ONUPOPPP
Bcurryrice -)	PWPPIPPP
Bcurtido 	KXOPPPPP
Bcustard ()	QLTQOPPP
Bcut 	JSUPOPPP
Bdabao 	TNPPNPPP
Bdabba ()	WIPPPPPP
Bdaikon ()	PLTPPPPP
Bdal ()	PUQPJPPP
Bdalandrice -)	PTPPLPPP
Bdanmuji ()	NVNONPPP
Bdarjeeling 	LVOPOPPP
Bdark 	OONPUPPP
Bdashi 	LOUPPPPP
Bdate ()	VKQPOPPP
Bdecaf ()	LSPPTOOP
Bdeep 	RLPPRPPP
Bdefrosted 	KPVPPPPP
Bdemiglace (-	PKUPPPPP
Bdense 	VKOPPPPP
Bdeseeded 	NOWPMPPP
Bdevil 	IVPPQPPP
Bdiced 	LRUPMPPP
Bdidnt 	]LLOMPOO
Bdiet 	PRLPSPPP
Bdinner 	QMOOUPPP
Bdinnerroll (-	MYNPMPPP
Bdip ()	UKMPSPPP
Bdog 	KPPPVPPP
Bdogfish 	LTPPPPPP
Bdonne 	UMOPOPPP
Bdr 	UKPPPPPP
Bdrained 	MOXPMPPP
Bdrank 	VMPPNPPP
Bdrawn 	KVPPPPPP
Bdressed 	XPKPMPPP
Bdressing ()	RLOPSPPP
Bdried 	JPVPQPPP
Bdrink 	KMOPYPPP
Bdripping 	TOPPMPPP
Bdrop 	PPPPUOMP
Bdrumstick ()	OJSPTPPP
Bdry 	MPSOQPPP
Bduring 	UPPPLPPP
Bdusted 	UPNPMPPP
Be 	YOLOOOOO
Beach 	WNNPNPPP
Beat 	LSPPQPPP
Bedamame ()	OYLPNPPP
Bedition 	JPPPVPPP
Beel 	KQWPMPPP
Begg ()	QNUOOOOO
Beggbagel (-	PMPPSPPP
Beggnog 	JVPPPPPP
Beggplant ()	PMVOMPPP
Beggrice -)	PQVPJPPP
Beggwhite (-	SKRPQPPP
Belevense 	UKPPPPPP
Benergy 	MMOOOOTV
Benrobed 	XNOPKPPP
Bespresso ()	NOVPNPPP
Beverything 	GUTPQPPP
Beverythingbagel (-	PKNPXPPP
Bextra 	]LKOOOOO
Bface 	UOOPOPPP
Bfactor 	MTPPPPPP
Bfafdajalebi -)	PTPPLPPP
Bfam 	UNNPPPPP
Bfarmer 	KRTPPPPP
Bfarro ()	OOTPNPPP
Bfastfood 	PRJPTPPP
Bfat 	QLMSUOOO
Bfen 	PPNPSPPP
Bficelle 	MOPPTPPP
Bfillet 	MPSPTONP
Bfilling 	UONOPPOP
Bfilo 	MOUPOPPP
Bfinely 	LQVPNPPP
Bfingersandwich (-	POTPNPPP
Bfinished 	VNPPMPPP
Bfirst 	WLPPMPPP
Bfish ()	WLOOPPPP
Bfishandchip -)	QMOPTPPP
Bfishballmeepokdry -)	PPSPMPPP
Bfishbowl ()	VLOPPPPP
Bfishcake ()	NPUPMPPP
Bfishcurry (-	OUNPNPPP
Bflakedalmond (-	PVMPMPPP
Bflaky 	VJRPPPPP
Bflapjack ()	KUPPPPPP
Bflat 	PPUPMOPP
Bflatbread ()	OUMPOPPP
Bflavored 	RNHPXPPP
Bflaxseed ()	PTPPLPPP
Bfloss 	PNVPMPPP
Bflour ()	OKQOUPPP
Bflourtortilla (-	PMTPPPPP
Bfluffy 	XIPPPPPP
Bfolded 	VPNPMPPP
Bfontina 	MOTPPPPP
Bfood 	ONPOUPPP
Bfor 	[MOPJPPP
Bfortune 	KWOPPPPP
Bfragrant 	ULPPPPPP
Bfrappuccino ()	NMNPWPPP
Bfree 	WINPSPPP
Bfreekeh 	LTRPOPPP
Bfrench 	KTRPPPPP
Bfrenchoniondip (-	PVOPLPPP
Bfriday 	UNPPMPPP
Bfried 	RVLONPPP
Bfriedchicken (-	SLMPTPPP
Bfriedegg (-	PWPPKPPP
Bfriedfish (-	PTMRMPPP
Bfriedonion (-	PLUPOPPP
Bfrijole 	JPVPPPPP
Bfrite 	PWMPMPPP
Bfrittata ()	NMPPUPPP
Bfritter 	MPMPVPPP
Bfrm 	WONPMPPP
Bfrom 	TNQPOPPP
Bfrothy 	WJPPPPPP
Bfrozen 	LTROPOOP
Bfruit ()	PLLOXPPP
Bfudgy 	TLPPPPPP
Bgalbi ()	SSKPPPPP
Bganach 	MPPPSPPP
Bgao 	KPSPSPPP
Bgarlicbread (-	UUMNLPPP
Bgarlicky 	TLPPPPPP
Bgarlicsauce (-	OJTPSPPP
Bgate 	VNOPNPPP
Bgelatindessert (-	PMOPTPPP
Bgem 	STONMPPP
Bgenmaicha ()	OUMPOPPP
Bgeorgia 	TONPNPPP
Bgeotjeori 	MVOPNPPP
Bgiant 	PUPPPLPP
Bgim ()	PTOPMPPP
Bgingerbeer (-	PITPSPPP
Bgingerbread 	IWPPPPPP
Bginkgo 	NOTPPPPP
Bglass 	NROPMTPQ
Bglassnoodle (-	POUPNOPP
Bglenfiddich 	JVPPPPPP
Bglutenfree 	NQLPUPPP
Bgo 	RMPPQPPP
Bgobo 	OPTPNPPP
Bgochujang ()	PMUPNPPP
Bgoji 	POVPLPPP
Bgolden 	VIPQQPPP
Bgomen 	NVPPLPPP
Bgooey 	UKPPPPPP
Bgot 	VLOPOPPP
Bgrand 	LSPPQPPP
Bgrande 	MOOPNUTO
Bgranule 	OPNPTPPP
Bgrapefruit ()	OMWOMPPP
Bgrated 	MTSPNPPP
Bgravy ()	PNNPTPPP
Bgreek 	MMUPQPPP
Bgreeksalad (-	OXOPJPPP
Bgreenbean (-	PUMPOPPP
Bgreensalad (-	PULPNPPP
Bgremolata 	MUNPPPPP
Bgrilled 	MSRPOPPP
Bgrilledmackerel (-	PSMPPPPP
Bgujju 	LTPPPPPP
Bgulamelaka (-	PLVPOPPP
Bhad 	YNOPLPPP
Bhair 	VMPPNPPP
Bhalfandhalf -)	PONPTPPP
Bhalfbaked (-	WKNPQPPP
Bhalfsugar 	KNZPNPPP
Bhalibut 	LTPPQPPP
Bhalloumisalad (-	PLPPUPPP
Bhalved 	OPVPLPPP
Bhamburg ()	TNKPSPPP
Bhandful 	MOOPLWRP
Bhangover 	VPMPMPPP
Bhannah 	UMNPPPPP
Bharami ()	NVMPOPPP
Bharmless 	MTPPPPPP
Bhas 	VONPMPPP
Bhashbrown ()	RTMNOPPP
Bhawthorn ()	OLUPOPPP
Bhazelnut ()	OQTPLPPP
Bhead 	POPPVNNP
Bheaped 	XPOPNPLP
Bher 	WKOPOPPP
Bherb ()	RKQPSPPP
Bherring 	NWMPOPPP
Bhigh 	OOOPUOPP
Bhijiki ()	PWNPLPPP
Bhis 	WJPPOPPP
Bhl 	NTOPPPPP
Bhoesik 	TLPPPPPP
Bhoisin ()	PMWPMPPP
Bhokkaido 	KSPPRPPP
Bhollandaise ()	LPVPOPPP
Bholy 	MOUPPPPP
Bhome 	SOPPNPPP
Bhomemade 	UOKPRPPP
Bhoney ()	QVNONPPP
Bhoneytoast (-	PMPPSPPP
Bhorseback 	MPPPTPPP
Bhorseradish 	NTQPMPPP
Bhotdogbun (-	PLOPUPPP
Bhotelbreakfast (-	TLPPPPPP
Bhotplatetofu (-	PTOPMPPP
Bhulled 	OPUPLPPP
Bhummus ()	NVOPNPPP
Bi 	XNOONOOP
Bice ()	SJNPVPPP
Biced 	LUNUNPPP
Bicing ()	OLRQRPPP
Bie 	VNOPMPPP
Bim 	VNPONPPP
Binc 	UOOPMPPP
Binch 	NMPPVPPP
Bincl 	WOOPLPPP
Bincluded 	TPPPLPPP
Bindian 	TOLPQPPP
Bindividual 	LPOPUPPP
Bingredient 	WOLPOPPP
Binjera 	LTPPOPPP
Binnocent 	KUPPPPPP
Binside 	TTNPKPPP
Binstant 	LTNPRPPP
Binstead 	VPOPLPPP
Bintestine 	NPVQKPPP
Bisolate 	ONSPPPPP
Bit 	XONONOOO
Bitalian 	NRLPTPPP
Bitem 	QOOPOTNP
Bits 	WOOPMPPP
Bjacketpotato (-	OMOPVPPP
Bjackson 	SONPPPPP
Bjagarikosalad -)	PPXPHPPP
Bjalapeno ()	MMPSSPPP
Bjangjorim ()	PVKPPPPP
Bjeera 	MNVPPPPP
Bjeerarice (-	PVLPNPPP
Bjeonju 	KQTPPPPP
Bjerkchickenriceandpea --	PVPPJPPP
Bjerkchickenwithriceandpea -)	PJPPVPPP
Bjess 	UMOPOPPP
Bjo 	UONPOPPP
Bjuice ()	TMLQTPPP
Bjuicy 	YHOPPPPP
Bjumbo 	ORSPQKPP
Bjumeokbap ()	PTPPLPPP
Bjust 	UPNPMPPP
Bk 	UNOPPPPP
Bkadalacurry (-	PTPPLPPP
Bkadhirice -)	PVPPJPPP
Bkale ()	TNSPLPPP
Bkanten 	NMWPNPPP
Bkaofu 	LWPPNPPP
Bkat 	VNLPPPPP
Bkatsu ()	UMMPRPPP
Bkcalmatecheese -)	PPVPJPPP
Bkena 	SMPPPPPP
Bkenduri 	VNOPMPPP
Bkettlechip (-	PTOPMPPP
Bketupat ()	PUOPLPPP
Bkey 	NPUPMPPP
Bkimbap ()	SSOPLPPP
Bkimchi ()	QUKPPPPP
Bkin 	VPNPLPPP
Bkinako 	NUPPLPPP
Bkind 	RSOPLPPP
Bking 	QOLPTPPP
Bkingfish 	MNVPNPPP
Bkm 	VNOPMPPP
Bkofta ()	OMSPQPPP
Bkomatsuna 	LUQPNPPP
Bkoppepan ()	ONOPTPPP
Bkraut 	NLWPOPPP
Bkuah ()	PUMPOPPP
Bkuromitsu 	MSRPOPPP
Bl 	TNOPMPTO
Blabneh ()	PTNPNPPP
Blady 	NVOPMPPP
Bladyfinger (-	PMTPPPPP
Blapcheong (-	PLUPOPPP
Blard 	JRQQRPPP
Blarge 	LSPPLPSS
Blast 	TNOPOPPP
Blater 	UMOPOPPP
Blatte ()	OTLPRPPP
Blavosh 	OVNPNPPP
Blayer 	XOLPNPPP
Blayered 	WOMPMPPP
Blayover 	TLPPPPPP
Blb 	SUOPPKOP
Bleaf 	QUSPOMLO
Blean 	MPUPOPPP
Bleft 	VOOPMPPP
Bleftover 	_HKPOPPP
Blemonpepper (-	PNVPMPPP
Bless 	LPXPMPPP
Blettucewrap (-	PMTPPPPP
Blevel 	SOUPOMMP
Blight 	QMOOUPPP
Blightly 	KQQPSPPP
Blimejuice (-	PXLPMPPP
Bline 	UNOPOPPP
Blittle 	XOOPMOOP
Bloaf 	NONPUPPP
Blol 	TPPPMPPP
Blondi 	LVPPOPPP
Blong 	KRQPRPPP
Blongbean (-	PKVPPPPP
Blotusroot (-	PLSPQPPP
Blouisa 	KUPPPPPP
Blow 	WKOPPPPP
Blowfat 	JSRPQPPP
Blowsalt 	MRJPWPPP
Blua 	OPMPTPPP
Blunch 	SMOPRPPP
Blunchbox (-	UMOPOPPP
Bluscious 	TLPPPPPP
Bm 	]MLPKPPP
Bmacandcheese (-	PVOPKPPP
Bmacandcheese -)	PLPPTPPP
Bmachine 	JUPPQPPP
Bmackerel ()	OPUPLPPP
Bmacro 	XMOOOOOO
Bmade 	TMRPMPPP
Bmadeleine ()	VKOPPPPP
Bmaize 	OPUPLPPP
Bmandarin ()	OUNPNPPP
Bmanner 	LUPPPPPP
Bmaple ()	PJWPOPPP
Bmarble 	OMQPSPPP
Bmargarine ()	PMNPVPPP
Bmargherita ()	NKTPSPPP
Bmarigold 	LTPPPPPP
Bmarinade 	OLMPXPPP
Bmarinated 	WMNPNPPP
Bmarmalade 	MXNPMPPP
Bmarmite ()	OUPPLPPP
Bmarshmallow ()	MSRSLPPP
Bmasala 	NLSPTPPP
Bmasalachai (-	PTLPPPPP
Bmash ()	OUOPOPPP
Bmashed 	RQSPKPPP
Bmasin 	OOMPTPPP
Bmasoordal (-	PMPPSPPP
Bmata 	NVOPLPPP
Bmatar 	NOOPTPPP
Bmatcha ()	OLWPNPPP
Bmate 	KPPPUPPP
Bmattha ()	PULPOPPP
Bmaybe 	UOOPNPPP
Bme 	VLPPOPPP
Bmeal 	KOOPWPPP
Bmealprepbox (-	ULPPPPPP
Bmeat 	NOKO[OOP
Bmedium 	MOQPMSTO
Bmeekia (-	PKWPNPPP
Bmeepok (-	PNUPMPPP
Bmeepokdry -)	PPTPLPPP
Bmeesua (-	PTMPOPPP
Bmei 	XNMPMPPP
Bmelting 	VLPPNPPP
Bmerah 	PPLPTPPP
Bmeringue 	KRWPMPPP
Bmicrowave 	KUQPOPPP
Bmicrowaved 	UOOPNPPP
Bmild 	LOWPOPPP
Bmilktea (-	SGRPUPPP
Bmin 	UNNOPPPP
Bminceandpotato -)	PUPPKPPP
Bminced 	LQYPLPPP
Bminestrone ()	LRSPOPPP
Bmini 	KSWPJOSO
Bmint ()	SJQPSPPP
Bmintchutney (-	PTNPOPPP
Bminus 	ZNMPLPPP
Bminute 	KSPPSPPP
Bmix 	OOOPTPPP
Bmixed 	TNNPPPPP
Bmixedvegetable (-	PJUPQPPP
Bmomo ()	TMOPPPPP
Bmon 	TLPPPPPP
Bmoong 	OMTPQPPP
Bmore 	SKTPOPPP
Bmorning 	LOPPUPPP
Bmozzarella ()	OMUPPPPP
Bmr 	ULOPPPPP
Bmrs 	WKOPPPPP
Bmuffin ()	ROMPRPPP
Bmugful 	ULPPPPPP
Bmulberry ()	UMOPOPPP
Bmultigrain ()	MOUOQOOO
Bmum 	VKPPPPPP
Bmunchy ()	TLPPPPPP
Bmushroomsauce (-	PLNPVPPP
Bmushroomtoast (-	PTQPLPPP
Bmushroomtoast -)	PTSPJPPP
Bmushypea (-	PTMPPPPP
Bmutton ()	SISPQPPP
Bmy 	XLPPNOPP
Bnaked 	NUOPMPPP
Bnana 	JVSPNPPP
Bnapa ()	PKVPOPPP
Bnasi ()	NWNPMPPP
Bnasibiryanichicken -)	PPUPKPPP
Bnasiimpit (-	PMSPPPPP
Bnatto ()	MUOPOPPP
Bnavel 	LQUPNPPP
Bnd 	TOOPOPPP
Bnear 	UOOPMPPP
Bneat 	MPVPMPPP
Bneep 	PVNPLPPP
Bnegi 	LQUPNPPP
Bnest 	WJNPQPPP
Bnewton 	VNNPNPPP
Bnice 	SMPPPPPP
Bnimbu 	QLSPPPPP
Bnip 	UKPPPPPP
Bno 	TPQOOOOO
Bnondairymilk (-	POJPYPPP
Bnonfat 	LUMOTPOO
Bnoodlesoup (-	PMNPVPPP
Bnoryangjin 	UPLPOPPP
Bnos 	ULNPRPPP
Bnothing 	YONPKPPP
Bnt 	VPNPMPPP
Bnut ()	SLNOTPPP
Bnutella ()	MVQPMPPP
Bnutty 	VKPPPPPP
Bnyonya 	KUPPPPPP
Boat ()	MOUOPOOP
Boatlatte (-	NVPPNPPP
Boatmealmadewithwater -)	PPUPKPPP
Boatmilk -)	OVNPOPOP
Boaxaca 	OMUPOPPP
Boct 	ROPPPPPP
Boff 	TOPPNPPP
Boffice 	UNOPNPPP
Boil ()	QMOQSPPP
Boldfashioned (-	SMPPPPPP
Bolive ()	VMNSLPPP
Bonion ()	QJRQSPPP
Bonionring (-	PVLPNPPP
Boop 	TPPPLPPP
Borchard 	VLOPOPPP
Border 	WPOPNLNQ
Boriental 	OPTPMPPP
Boriginal 	MNPPUPPP
Bother 	KPOPVPPP
Bout 	XNNPMPPP
Boutside 	WOMPMPPP
Bovenchip (-	OTOPOPPP
Bover 	TQNPMPPP
Boysteregg (-	PLVPOPPP
Bp 	ULOPPPPP
Bpadthai (-	VLOPOPPP
Bpaisa 	NOPPTPPP
Bpalm 	MNTPRPPP
Bpan 	FUQPTPPP
Bpandan 	OOUPMPPP
Bpanino 	LOPPUPPP
Bpanko ()	OMWPNPPP
Bpapaya ()	MTQPNPPP
Bpaper 	QLOPTPPP
Bparmesan ()	OXLPMPPP
Bpart 	KSQPQPPP
Bpaste 	NOKPXPPP
Bpastry ()	QMNOUPPP
Bpate ()	OVMQMPPP
Bpatty ()	TMKPUPPP
Bpayday 	YKNPOPPP
Bpea ()	RUOOKPPP
Bpeanut ()	PPTQKPPP
Bpeanutbuttercup (-	POUPLPPP
Bpeanutsauce (-	RTMPNPPP
Bpeasoup (-	UIRPPPPP
Bpecan ()	OVOPMPPP
Bpeel 	FPVQSPPP
Bpeeled 	NOWPMPPP
Bpepero ()	LUPPPPPP
Bpepper ()	WIQPQPPP
Bpepperandonion (-	PMTPPPPP
Bpepperoni ()	PMSPQPPP
Bpeppersauce (-	PSKPSPPP
Bperfectly 	TMPPOPPP
Bperinaise 	MTQPNPPP
Bpersonal 	MSPPPPPP
Bphulka ()	MWNOPPPP
Bphyllo 	NNUPPPPP
Bpickled 	LURPNPPP
Bpie ()	SMMOUPPP
Bpig 	LQSQOPPP
Bpillowy 	XJOPPPPP
Bpint 	QNPPPTMP
Bpiped 	UPOPMPPP
Bpiping 	TMPPPPPP
Bpistachio ()	ORSPLPPP
Bpizza ()	SMPPRPPP
Bplain 	NUSPKPPP
Bplate 	PPOPTNMQ
Bplatter 	UMMPRPPP
Bplease 	TPPPMPPP
Bpms 	ULPPOPPP
Bpocket 	LOOPUPPP
Bpod 	KLSPVPPP
Bpodded 	NNTPPPPP
Bpolenta ()	OXLPNPPP
Bpomegranate ()	OSQPLPPP
Bpool 	VKPPPPPP
Bpop ()	TKMPTPPP
Bpopper 	OTOPMPPP
Bpork ()	MLVPQPPP
Bporkbelly (-	RLWPLPPP
Bporkchoprice -)	PRSPKPPP
Bporkfloss (-	PSKPRPPP
Bporknoodle (-	PMMPVPPP
Bporknoodle -)	PPVPJPPP
Bporkribsoup (-	PMNPVPPP
Bporkroll (-	TPMPOPPP
Bporkscratching (-	PUMPOPPP
Bportion 	LOPPPRTP
Bpot 	ONNPTSPO
Bpotatobhaji (-	PLTPPPPP
Bpouch 	OOOPURLP
Bpouring 	KUPPPPPP
Bpowder 	MNQPUPPP
Bpretending 	UPNPNPPP
Bproat ()	TLPPPPPP
Bpromite 	PUOPMPPP
Bprosciutto ()	NRUPKPPP
Bprotein 	VJLPUPPP
Bproteinbar (-	QULPOPPP
Bprovolone ()	OLSPRPPP
Bpuerto 	NONPVPPP
Bpuffpastry (-	PKVPPPPP
Bpulledpork (-	SMOPQPPP
Bpuree 	NONPUPPP
Bquartered 	PPUPKPPP
Bquartersugar 	MOXPLPPP
Bquest 	MTPPPPPP
Bquincepaste (-	PTOPMPPP
Bquinoa ()	NWPOMOOO
Bquinoasalad (-	ONNPTPPP
Braat 	TMOPOPPP
Bradish ()	PQTPLPPP
Bragi 	LQTPOPPP
Bragu ()	PLPPUPPP
Braisin ()	OKPPVPPP
Braising 	MPPPTPPP
Braita ()	OTLPQPPP
Bramekin 	TLPPPPPP
Bramen ()	SJQPSPPP
Brare 	MOXPLPPP
Brasher ()	XHNPQPPP
Bratatouille 	MXNPOPPP
Brated 	VLOPPPPP
Braw 	JQVPPPPP
Bready 	EURPSPPP
Breally 	TNNPPPPP
Bredbean (-	OOSQNPPP
Bredbush 	NUPPMPPP
Breduced 	SPPPMPPP
Breducedfat 	OOJPXPPP
Breese ()	VMNPPPPP
Bregular 	LRUPLNSQ
Bremoved 	LPPPTPPP
Brendang ()	PNTPNPPP
Brestaurant 	VOKPQPPP
Brib ()	SJVPOPPP
Brice ()	PUNQOOOO
Briceandpea (-	PVNPLPPP
Briceball (-	PJRPTPPP
Bricebowl (-	THLPXPPP
Bricecake (-	QLRPRPPP
Bricenoodle (-	PMSPPPPP
Bricenoodle -)	PPKPUPPP
Bricenoodlesoup (-	PMOPTPPP
Brigatoni ()	PKPPUPPP
Bring 	QPPPUMNP
Brinsed 	MPYPJPPP
Brioja ()	PNNPTPPP
Bripe 	TKPPQPPP
Brisoni 	LQSOSPPP
Brisotto ()	LSNPSPPP
Broasted 	NSSPMPPP
Broastedpepper (-	PLSPQPPP
Broastedpotato (-	PWMPNPPP
Brock 	QPTPLPPP
Brokeby 	MTPPPPPP
Broll ()	VIMPUPPP
Brolled 	XOLPOPPP
Bromaine ()	YIRPLPPP
Brotibakarkaya -)	PPTPLPPP
Bround 	LVPPOPPP
Broux 	MPTPPPPP
Brs 	VKPPPPPP
Bruby 	UPOPMPPP
Brum ()	PMSPPPPP
Brump 	LNVPPPPP
Brutabaga 	NRSPMPPP
Bs 	VMPPNPPP
Bsabja 	OMUPOPPP
Bsabzi ()	RKMPWPPP
Bsaffola 	LTPPPPPP
Bsahur 	TLPPPPPP
Bsalad ()	OQJOXPPP
Bsaladbar (-	UKPPPPPP
Bsaladchicken -)	PUPPKPPP
Bsaladdressing (-	POLPUPPP
Bsalmon ()	NMVOPPPP
Bsalmonandvegetable -)	PVPPJPPP
Bsalt ()	UNMQPPPP
Bsaltandvinegar (-	PKTPRPPP
Bsalted 	LQRPSPPP
Bsambar ()	OZKPMPPP
Bsan 	SLPPQPPP
Bsandwich ()	QONPTPPP
Bsangria ()	LUOPPPPP
Bsardin 	LSOPRPPP
Bsatsuma ()	OWMPMPPP
Bsauce ()	PNMPVPPP
Bsauerkraut 	LXPPMPPP
Bsauteed 	PTLPPPPP
Bsaw 	ULPPOPPP
Bsayur ()	PUPPKPPP
Bscallion ()	OMTPOPPP
Bscampiandchip -)	PMPPSPPP
Bschmear ()	TKQPPPPP
Bscoop 	KOOPPSTP
Bscooped 	PQUPJPPP
Bscrambled 	PNOPTPPP
Bscroll 	LTPPPPPP
Bsea 	VNNOOPPP
Bseabass ()	NTQPMPPP
Bseafood 	KUNPSPPP
Bseared 	LSPPRPPP
Bseasalt (-	PMNPUPPP
Bseasoning ()	ONONVPPP
Bsecond 	RMOPRPPP
Bseed ()	SIMPWPPP
Bseedless 	LTPPPPPP
Bseparately 	WONPMPPP
Bserved 	UOOPMPPP
Bserving 	ONPPPVOP
Bsesamepaste (-	PLUPPPPP
Bset 	OONPUPPP
Bshady ()	VKOPPPPP
Bshank 	ONNPUPPP
Bshaobingwithegg -)	PTOPMPPP
Bshatteringly 	TMPPOPPP
Bshell 	EPTSTPPP
Bshelled 	MRVPLPPP
Bshepherd 	NMWPNPPP
Bsherry ()	VLOPPPPP
Bshibuya 	ULOPPPPP
Bshiro ()	PTPPLPPP
Bshort 	WKMPRPPP
Bshortbread ()	OVLPNPPP
Bshortcake 	OPNPTPPP
Bshortstack (-	UKPPPPPP
Bshot 	RPOPWLNP
Bshredded 	MUPPNPPP
Bshrimp ()	MOTOROPP
Bshrimpcracker (-	PUNPNPPP
Bshungiku 	NOUPOPPP
Bside 	VOMPPOOP
Bsidesalad (-	OSNPPPPP
Bsilky 	WIPPPPPP
Bsimmered 	\\OMPIPPP
Bsimple 	YMMPMPPP
Bsixinch 	NPOPNNXO
Bsizzling 	RNQPOPPP
Bskin 	EOSTUPPP
Bskinless 	KNK\\PPPP
Bskip ()	UPOOOPOO
Bskipped 	XMNPMOPP
Bslice 	JMOPTRTO
Bslit 	NPSPPPPP
Bslow 	VRNPKPPP
Bsmall 	NOOOKRTS
Bsmashedavocado (-	PSOPNPPP
Bsmoked 	KUMPTOPP
Bsmokedhaddock (-	PKUPPPPP
Bsmokedsalmon (-	PUOPNPPP
Bsmoky 	TITPOPPP
Bsmoothy ()	LPPPTPPP
Bsoaked 	UOSPJPPP
Bsoda ()	QKQOUPPP
Bsofrito 	ONVPNPPP
Bsoft 	SNRPNPPP
Bsome 	YMNPNPPP
Bsomeone 	TOPPMPPP
Bsos 	MUOPOPPP
Bsoup ()	TKMQTPPP
Bsourcream (-	PLMTUPPP
Bsous 	OOUPMPPP
Bspaghetti ()	LLUPTPPP
Bspaghettisquash (-	PSMPPPPP
Bspam ()	TLSONPPP
Bspelt 	NNUPOPPP
Bspice ()	VLPPOPPP
Bspiced 	UJRPPPPP
Bspilled 	TOMPPPPP
Bsplash 	PPOPMXMP
Bsponge 	ONVPMPPP
Bspray 	VLOPOPPP
Bsprinkle ()	NTRONPNO
Bsquash ()	SJOPTPPP
Bsqueezed 	UOPPMPPP
Bsquid ()	RJUPOPPP
Bst 	TNNPQPOP
Bstale 	KPVPPPPP
Bstarchy 	SLMPTPPP
Bsteamed 	MTRONPPP
Bsteaming 	VJPPPPPP
Bsteeped 	VPNPMPPP
Bstewed 	NVMPPPPP
Bstill 	[MLPLPPP
Bstir 	VPNPLPPP
Bstirfry ()	VNNPOPPP
Bstock ()	UJNPSPPP
Bstomach 	UOQPKPPP
Bstone 	MNSSOPPP
Bstore ()	USNOPMOO
Bstrawberry ()	LSUPMPPP
Bstroopwafel 	IXPPPPPP
Bstyle 	LOOPVPPP
Bsu 	LVNPPPPP
Bsub ()	RJTPQPPP
Bsugarfree 	IRQTPPPP
Bsun 	XLOPOOPP
Bsuper 	KURPPPPP
Bsupper 	VNPPLPPP
Bsurf 	NSPPPPPP
Bsweet ()	TOUOKOOO
Bsweetened 	RPJPUPPP
Bsweetpotato (-	QHUPSPPP
Bsweetpotatofry (-	PXKPNPPP
Bsweetpotatooatmeal (-	PTPPLPPP
Bswordfish 	KUPPPPPP
Bt 	VMNPOPPP
Btablespoon 	PPOPNTPP
Btahini ()	OTQPMPPP
Btajin ()	OUMPOPPP
Btall 	MOOPMSVP
Btallboy 	UMPPOPPP
Btamarind 	MSQPOPPP
Btangy 	WKOPPPPP
Btaro ()	NOTPPPPP
Btaroball (-	PTOPMPPP
Btart 	SLPPRPPP
Btartar 	LNUROPPP
Btartare 	NTRPMPPP
Btartarsauce (-	PULPPPPP
Btarte 	ONUPOPPP
Btash 	ULOPPPPP
Btawa 	LQPPSPPP
Btbone (-	PMOPTPPP
Btea ()	UOMOPPPP
Bteaegg (-	LWNPOPPP
Btempeh ()	OLVPOPPP
Btemperature 	MPPPSPPP
Btender ()	WNNOOOOO
Btenderstem ()	PUNPNPPP
Btendon (-	OLSPQPPP
Btequila ()	POUOMPPP
Bteriyakichicken (-	OKYPNPPP
Bthat 	VNPPLPPP
Bthick 	RRUPOJNO
Bthickened 	VPNPLPPP
Bthigh 	KPWOQOOO
Bthin 	RRSPSJNO
Bthing 	RPPPOPPP
Bthreeinone 	MNNPXPPP
Btiger 	MUPPOPPP
Btil 	UOPPNPPP
Btin 	QMOPMTRO
Bting 	LUOPPPPP
Btinga 	OLSPRPPP
Btiny 	WPOPLOPP
Bto 	WONPMPPP
Btoasted 	LRWPLPPP
Btoasty ()	VJOPRPPP
Btoday 	TOPPMPPP
Btoffee ()	QKWPMPPP
Btofu ()	PLSPRPPP
Btofumisosoup (-	PUPPLPPP
Btomatochutney (-	PROPOPPP
Btomatosauce (-	OMROTPPP
Btomatosoup (-	OOVPLPPP
Btomyam ()	PLVPMPPP
Btoo 	WNOPMPPP
Btopped 	UOOPNPPP
Btopping 	HQQTRPPP
Btortilla ()	OJTQRPPP
Btouch 	UPOPQLOP
Btriple 	JSTPPPPP
Btropical 	MSPPPPPP
Btube 	VNNPOPPP
Btuna ()	NOPOUPPP
Btunainspringwater (-	PJVPPPPP
Btunamayonnaise (-	PLUPOPPP
Btunameltonrye -)	POTPMPPP
Bturf 	MPPPTPPP
Bturkeysandwich (-	PKUPPPPP
Btwice 	MTPPPPPP
Btwining 	LTPPPPPP
Btype 	IPPPWPPP
Btzatziki ()	OTPPNPPP
Bugh 	SOOPNPPP
Buh 	WMNPOPPP
Bula 	VKPPPPPP
Bultimate 	NPPPRPPP
Bum 	VMOPOPPP
Bume ()	OMUPNPPP
Buncooked 	MOVPNPPP
Bunder 	VOOPKPPP
Bunsweetened 	KQQQRPPP
Bunsweetenedalmondmilk (-	PNSPPPPP
Bup 	NONPUPPP
Bupper 	LTPPPPPP
Busual 	WONPMPPP
Bvanilla 	LOTPRPPP
Bvaran ()	PSPPMPPP
Bveal 	NRTPMPPP
Bvegan 	IRSPSPPP
Bvegetable ()	OKRPVPPP
Bvegetarian 	MPRPQPPP
Bvenison 	KRTPPPPP
Bvermicelli ()	PKTPQPPP
Bvery 	SQNPNPPP
Bvibe 	NPNPUPPP
Bvine 	NSSPMPPP
Bvitagen 	KUPPPPPP
Bvodkaseltzer (-	PMPPSPPP
Bvrat 	KUPPPPPP
Bwaffle ()	QMRPQPPP
Bwalkersaltandvinegar --	PPUPKPPP
Bwarm 	WPLPNPPP
Bwas 	XOOPKPPP
Bwashed 	KPVPOPPP
Bweak 	QQSPKPPP
Bwedgewithsourcreamandsweetchili --	PYOPIPPP
Bweighed 	VOOPMPPP
Bweight 	TPPPLPPP
Bwfh 	UONPNPPP
Bwheat 	JOVOSOOO
Bwhich 	UPOPMPPP
Bwhile 	UPOPMPPP
Bwhipped 	JURPNPPP
Bwhippedcream (-	MLTQTOOO
Bwhiskey ()	PLUPOPPP
Bwhite 	JPSOSPPP
Bwhitebread (-	PMPPTPPP
Bwhitechocolate (-	PLUPPPPP
Bwhiterice (-	PWLPNOPP
Bwhitewine (-	PQSPMPPP
Bwhiz 	MPUPNPPP
Bwhole 	QQSPOLQO
Bwholefoodhotbar (-	UKPPPPPP
Bwholesome 	VKPPPPPP
Bwide 	KPVPOPPP
Bwild 	MTOPPPPP
Bwine ()	UMLOSPPP
Bwing ()	UNNPOPPP
Bwingandchip -)	PUPPKPPP
Bwish 	SOPPNPPP
Bwiv 	UOOPNPPP
Bwontonmeedry -)	PPUPKPPP
Bwork 	UONPOPPP
Bwrap ()	RLOQRPPP
Bwrapped 	UPOPMPPP
Bwth 	UMOPPPPP
Bwu 	OPUPMPPP
By 	VPKPOPPP
Byasai 	PUKPPPPP
Byerba 	JTSPPPPP
Byoajung ()	TOPPMPPP
Byogurtcoveredraisin (-	PIWPPPPP
Byolk 	MOUPPPPP
Byoutiao ()	NQTPMPPP
Bytfdry -)	PPVPJPPP
Byumcha (-	WIPPPPPP
Bzero 	NRLPUPPP
Bzichar (-	VLOPOPPP
Bzucchini ()	OOTPNPPP
Bキロ 	SMPPPPPP
Bトール 	TOOPNPPP
B上班摸 	TLPPPPPP
B丝 	MONPVPPP
B事给 	VLOPPPPP
B公仔面 ()	PMPPTPPP
B冻柠茶 ()	PVNPMPPP
B分 	SOLPRPPP
B味 	NPLPWPPP
B嘴边肉 ()	PUNPNPPP
B夜 	VJPPPPPP
B天气好冷 	TPPPMPPP
B奇亚籽 	NOVPMPPP
B奶 	LPOSRPPP
B妈妈 	TLPPPPPP
B小米粥 ()	PUOPLPPP
B小龙虾 ()	WLPPMPPP
B拌饭 ()	PUPPKPPP
B斋啡 	KVPPOPPP
B昼 	UKPPPPPP
B椰果 ()	PTMPOPPP
B烤茄子 ()	PUPPLPPP
B烩 	MOOPUPPP
B烫青菜 ()	PUNPNPPP
B珍珠 ()	PTLPQPPP
B皮 	MOPPUPPP
B粉 	NOPPTPPP
B红烧肉 ()	OQSPMPPP
B美乃滋 	MPPSPPPP
B要 	TPOMPPPP
B走 	UNOPNPPP
B走葱 	LOPWNPPP
B里 	XNNPLPPP
B食べちゃった 	UPPPLPPP
B食咗 	VNPPLPPP
B馅 	UONPNPPP
B香 	MOOSRPPP
B香干 	KROPSPPP
B麦皮 	KQPPTPPP
B麻酱 ()	PTOPMPPP
B黑 	LTPPPPPP
B빼고 	UOPPMPPP
B상추 ()	PQLPTPPP
B야식 	SMPPPPPP
C#0,0005 false	YMOPNNOO
C#0.002 false	ZMOPNOOO
C#0.003 false	ZMOONNOO
C#0.004 false	YNOOMOOO
C#0.03 false	YMOOOOOO
C#0.04 false	XMOPONOP
C#0.05 false	VMPPPNPP
C#0/00 false	OLOOMTUR
C#0/000 false	ZONOMNOO
C#0/002 false	UPPPNNPP
C#0/00size false	OMPPMTSP
C#0/02 false	YKPPPNOP
C#00 false	VNOOOQOO
C#01 false	SMNNOTQO
C#01size false	NMOONVSO
C#02 false	SMNNOTQO
C#02size false	NMOONUTO
C#03 false	UNNNOSQO
C#04 false	VNONQOQN
C#05 false	UNONQOPP
C#exact false	QLMNMVUP
C#unit false	OLNMLZUO
C#w0 false	NMNNMTUS
C#w0 true	QNPPVOKQ
C#w0size false	OLOOMWTO
C#w1 false	RMNNNTRO
C#w1 true	VOOPPNNP
C#w1size false	MNNOMVTO
C#w2 false	PNNNNWSO
C#w2size false	MNOOOUSO
C#x1 false	OMOPNSVP
C#x2 false	NOOOMOYO
C#x3 false	OOPPNPVP
Ca false	UMNNOTPN
Caexact false	QLPPMXOO
Calcohol() false	SPSNOOOO
Calcohol() true	QMQORPPP
Calcohol(- false	NXLQQNOO
Calcohol-) false	PNOOWOOO
Calcohol-- false	ONOOXOOO
Casize false	RLNONWRO
Caunit false	SLMML\\PO
Cbean(- false	NTTPNOOO
Cbean-) true	PRKPTPPP
Cbread() false	NTMOVNNO
Ccafe() false	PWNNPOOO
Ccafe(- false	NYONQNNO
Ccereal(- false	OSMOUOOO
Cchatter false	gLQLPJKK
Cchatter true	\`KLQMNNO
Ccheese() false	NPTPROOO
Ccheese(- false	NTSPNOOO
Ccheese(- true	OMOPTPPP
Ccheese-) false	ONJPZPPP
Ccured() false	NOWQNOOO
Ccured() true	XFQORPPP
Cdetail false	ZOUNQKKL
Cdetail true	NOOOVPPP
Cdish() false	QTMOROOO
Cdish() true	PNLPXOOP
Cdish(- false	RUQNQMNN
Cdish-- false	PVLNVNNN
Cdrink() true	PTLPPPPP
Cdrink(- false	PTSONOOO
Cdrink-) false	PPUPLPPP
Cegg() false	MTQOPOOO
Cegg(- true	PUMPOPPP
Cegg-) false	OLOPXPPP
Cenergy false	PLOONOTV
Cfat() false	PSNRPOOO
Cfish() false	PQVNNOOO
Cfish() true	OMXRLOPP
Cfish(- false	NRTQNOOO
Cfood1 false	[PQMRLLM
Cfood1 true	SMRORNOO
Cfood2 false	XRSMSKLL
Cfood2 true	SNRQQNNO
Cfood3 false	URTMTLLL
Cfood3 true	SQQOOOOO
Cfruit() false	SOUNPOOO
Cfruit() true	QXPOJOOP
Cfruit(- false	PRTOMOOO
Cgrain() true	OJPQWPPP
Cgrain(- false	PUROMOOO
Cgrain-) true	OPPPQPPP
Cmacro false	XMOOOOOO
Cmeasure false	UMQMLTRO
Cmeasure true	ROOP\`MEN
Cmeat() false	RKWNQOOO
Cmeat() true	VLROPOOP
Cmeat(- false	ORUOONOO
Cmilk(- false	OUTONNOO
Cnut() false	OKVPROOO
Cnut() true	OVPOMOOO
Cnut-) false	RLMPVPPP
Cpotato() false	NOUOPQOO
Cpotato() true	Q\\MPKNOO
Cpotato(- false	PYPOMNNO
Cpotato(- true	PWOPLPPP
Cpotato-) false	PJNPZOPP
Cpowder() false	SPTONNOO
Csandwich() false	RLOOVOOP
Csandwich() true	RKRQPPPP
Csandwich(- false	OSQNUMNN
Csandwich-- false	PMMO\\NNO
Csauce() true	RULPMPPP
Csauce-) false	PKPOWOOO
Cseller false	TTPNPMNN
Cseller true	WQOONNOO
Cshake() false	NPOOVOOO
Cshake(- false	MVNOTOOO
Csnack() false	UQPONOOO
Csnack() true	J_LQMOOO
Csnack(- false	NUOPROOO
Csnack(- true	PUMPOPPP
Csnack-) true	NLLPZPPP
Csnack-- false	NOUOROOO
Csoup() false	MUNQPPPP
Csoup(- false	OUQOQNOO
Csoup-) true	PPUPLPPP
Csoup-- false	OLMO]OOO
Cspice() false	TNRPOOOO
Cspice() true	OLZPMPPP
Csweet() false	VPPNQNNO
Csweet() true	NTNOTOOO
Csweet(- false	RURNQMNN
Csweet-) true	RKOOWOOO
Csweet-- false	NQOOWOOO
Cunknown1 false	cNOMOLLM
Cunknown1 true	UMNOUNOO
Cunknown2 false	bMRMNKLM
Cunknown2 true	TNMPVOOO
Cunknown3 false	YTRNPKLL
Cvegetable() false	PSVNNNNN
Cvegetable(- false	MZROMNNO
Cvegetable(- true	PUOPMPPP
Cvegetable-) false	ONROTOOO
Cvegetable-) true	OQKPVPPP
Cyogurt() false	OWPOMPPP
Cyogurt() true	PLUPPPPP
Cyogurt(- false	QSOOPOOO
Cyogurt-) false	JTNPVPPP
D#0,0005 005	YMOPNNOO
D#0.002 002	ZMOPNOOO
D#0.003 003	ZMOONNOO
D#0.004 004	YNOOMOOO
D#0.03 .03	YMOOOOOO
D#0.04 .04	XMOPONOP
D#0.05 .05	VMPPPNPP
D#0/00 1/2	RONPOTOO
D#0/000 /10	WNNPNOOP
D#0/002 002	UPPPNNPP
D#0/02 /02	YKPPPNOP
D#00 000	VNOOOQOO
D#01 #01	SMNNOTQO
D#01size ize	NMOONVSO
D#02 #02	SMNNOTQO
D#02size ize	NMOONUTO
D#03 #03	UNNNOSQO
D#04 #04	VNONQOQN
D#05 #05	UNONQOPP
D#exact ctg	NMNNNTUQ
D#exact tkg	WPPPOLOO
D#exact tlb	UOPPOQMO
D#exact tmg	XPPPPKNP
D#exact tml	MONONWRO
D#exact toz	MOOOOTTO
D#unit are	OOPPPRVL
D#unit ass	OOPPOTPP
D#unit ate	MOOPPORU
D#unit box	OOPPPOTO
D#unit dle	OPPPPMWN
D#unit ful	NOPPPOUO
D#unit hot	OSVPPPIO
D#unit ice	POOOOSQP
D#unit ing	OOPPPRQO
D#unit ket	SOOPRNNQ
D#unit oon	MMOOOXSN
D#unit oop	OOOPOVPN
D#unit owl	OOOPPQNS
D#unit pot	TSPPPJNQ
D#unit ump	PTSPONLP
D#w0 alf	QNONPSRN
D#w0 lit	KNRPOSJZ
D#w0 red	KOOONTI]
D#w0 ree	RROPPMTM
D#w0 ter	UPOPONQN
D#w1 #w1	TMNNNTQO
D#w1size ize	MNNOMVTO
D#w2 few	PNPPNVOP
D#w2 w2a	PMOONXPO
D#w2size ize	MNOOOUSO
D#x1 #x1	OMOPNSVP
D#x2 #x2	NOOOMOYO
D#x3 #x3	OOPPNPVP
Da a	UMNNOTPN
Daexact toz	MOPOOXOO
Dasize ize	RLNONWRO
Daunit bit	WPPPPMNP
Daunit cup	NOOOOTRQ
Daunit ful	KOOOOTRR
Daunit ick	WPPPPMNO
Daunit ide	XPPPPJOP
Daunit ite	LPPPPTRO
Daunit nch	UPPPPMNP
Daunit ong	NVPPPKPP
Daunit oon	QNOOOVNO
Daunit owl	NOOOOPSR
Dchatter ach	WNNPNPPP
Dchatter ady	FURPSPPP
Dchatter ain	YOOPJPPP
Dchatter air	MSQPPPPP
Dchatter alm	MNTPRPPP
Dchatter ana	JVSPNPPP
Dchatter and	FWRPQPPP
Dchatter ank	WMPPMPPP
Dchatter ant	WJPPOPPP
Dchatter art	IVQPQPPP
Dchatter as	XOOPLPPP
Dchatter ase	TPPPMPPP
Dchatter at	XNRPIPPP
Dchatter ate	SNNPSPPP
Dchatter awa	LQPPSPPP
Dchatter bao	TNPPNPPP
Dchatter bc	TPPPLPPP
Dchatter by	UNOPNPPP
Dchatter cu	LTPPPPPP
Dchatter cut	JSUPOPPP
Dchatter day	ULSONPPP
Dchatter der	VOOPKPPP
Dchatter dog	KPPPVPPP
Dchatter eal	KOOPWPPP
Dchatter ear	RROPMPPP
Dchatter eel	FPVQSPPP
Dchatter een	RMQPPPPP
Dchatter eft	VOOPMPPP
Dchatter ega	IXPPOPPP
Dchatter ell	IPTSQPPP
Dchatter ely	NOUPNPPP
Dchatter ere	WNOPMPPP
Dchatter ery	WNNPMPPP
Dchatter ess	NNWPLPPP
Dchatter est	TLOOSPPP
Dchatter fet	JSPPTPPP
Dchatter for	[MOPJPPP
Dchatter gao	KPSPSPPP
Dchatter ght	^KNPIPPP
Dchatter go	RMPPQPPP
Dchatter got	WLOPOPPP
Dchatter had	YNOPLPPP
Dchatter has	VONPMPPP
Dchatter hat	TQPPLPPP
Dchatter hed	TMTPLPPP
Dchatter her	UMOPQPPP
Dchatter his	WJPPOPPP
Dchatter i	XNOONOOP
Dchatter ich	VLOPPPPP
Dchatter ide	VSLPKPPP
Dchatter ido	KSPPRPPP
Dchatter ile	UPOPMPPP
Dchatter im	VNPONPPP
Dchatter ind	RSOPLPPP
Dchatter ine	MUOPOPPP
Dchatter ing	YKRRKOOO
Dchatter ink	IPOPXPPP
Dchatter isa	KUPPPPPP
Dchatter ish	WJOPQPPP
Dchatter it	XONONOOO
Dchatter its	WOOPMPPP
Dchatter jju	LTPPPPPP
Dchatter kin	EOSTUPPP
Dchatter lly	WQMPLPPP
Dchatter lol	TPPPMPPP
Dchatter lso	TONPNPPP
Dchatter lub	ISPPUPPP
Dchatter mal	KQTPPPPP
Dchatter mbo	FSOPWPPP
Dchatter me	VLPPOPPP
Dchatter mer	KRTPPPPP
Dchatter mul	IXOPOPPP
Dchatter mum	VKPPPPPP
Dchatter my	XLPPNOPP
Dchatter nch	WKOPPOPP
Dchatter nju	KQTPPPPP
Dchatter now	WOOPKPPP
Dchatter nty	XKOOOPPP
Dchatter nya	KUPPPPPP
Dchatter off	TOPPNPPP
Dchatter ola	LTPPPPPP
Dchatter old	FWQPRPPP
Dchatter ome	^MMOKOOO
Dchatter ond	RMOPRPPP
Dchatter one	NQTRLPPP
Dchatter ong	HUQPRPPP
Dchatter oon	VONPNPPP
Dchatter oop	WPPPIPPP
Dchatter ore	XLSPKPPP
Dchatter ork	UONPOPPP
Dchatter our	JROPUPPP
Dchatter ous	UKPPPPPP
Dchatter out	\\MMPLPPP
Dchatter pan	FUQPTPPP
Dchatter ped	TQROKOOO
Dchatter pod	KLSPVPPP
Dchatter rat	KUPPPPPP
Dchatter red	ROQPOPPP
Dchatter rgy	GRRPVPPP
Dchatter rom	TNQPOPPP
Dchatter rst	WLPPMPPP
Dchatter sta	IPXPOPPP
Dchatter tal	XLNPOPPP
Dchatter ted	YIPPOPPP
Dchatter ter	ZPNPJPPP
Dchatter tly	SOQPNPPP
Dchatter to	WONPMPPP
Dchatter too	WNOPMPPP
Dchatter uch	TOOPOPPP
Dchatter ugh	VOOPLPPP
Dchatter uh	WMNPOPPP
Dchatter um	VMOPOPPP
Dchatter und	RUOPKPPP
Dchatter up	NONPUPPP
Dchatter use	PUPOLPPP
Dchatter ust	UPNPMPPP
Dchatter ute	KSPPSPPP
Dchatter ver	WPNPLPPP
Dchatter was	XOOPKPPP
Dchatter ybe	UOOPNPPP
Dchatter yle	LOOPVPPP
Dchatter ype	IPPPWPPP
Dchatter() kip	UPOOOPOO
Dchatter() ore	USNOPMOO
Dchatter(- ack	QUPPKPPP
Dchatter(- asy	OVNPMPPP
Dchatter(- eal	TMOPQPPP
Dchatter(- nch	TMOPQPPP
Dchatter(- ner	MYNPMPPP
Dchatter(- old	ROPPPOPP
Dchatter(- ome	NWPPNOPP
Dchatter(- oon	TKPPQPPP
Dchatter(- tel	TLPPPPPP
Dchatter(- ven	OTOPOPPP
Ddetail .5%	ZPIPNPPP
Ddetail 1%	NQMPUPPP
Ddetail 2%	NPLPVPPP
Ddetail 20%	UMPPNPPP
Ddetail 3%	UNPPMPPP
Ddetail 30%	RMUPMPPP
Ddetail aby	VNKPRPPP
Ddetail ack	KOVPQPPP
Ddetail ade	UOKPRPPP
Ddetail ain	NUSPKPPP
Ddetail aky	VJRPPPPP
Ddetail alt	MRJPWPPP
Ddetail amy	SLOPSPPP
Ddetail ant	TQJPRPPP
Ddetail ark	OONPUPPP
Ddetail arm	WPLPNPPP
Ddetail can	PTKPRPPP
Ddetail ced	MTUSIOOP
Ddetail ded	MUSPKPPP
Ddetail den	VIPQQPPP
Ddetail dry	MPSOQPPP
Ddetail eak	QQSPKPPP
Ddetail ean	MQTPOPPP
Ddetail ein	VJLPUPPP
Ddetail ero	NRLPUPPP
Ddetail ery	YKLPQPPP
Ddetail ese	OTLPQPPP
Ddetail ess	IPL[PPPP
Ddetail esy	VKQPOPPP
Ddetail ewy	TJSPOPPP
Ddetail fat	KRJP[OOO
Ddetail ffy	XIPPPPPP
Ddetail gan	IRSPSPPP
Ddetail gar	GO^OMPOP
Ddetail ght	QMNOVPPP
Ddetail hed	LTVOLPPP
Ddetail ian	NRMPSPPP
Ddetail ied	NTSONPOP
Ddetail iet	PRLPSPPP
Ddetail ild	JSUPOPPP
Ddetail ill	[MLPLPPP
Ddetail ine	NSSPMPPP
Ddetail ing	VIMPTPPP
Ddetail ipe	TKPPQPPP
Ddetail ite	JPSOSPPP
Ddetail ked	QRVOKOOO
Ddetail led	OSWOKOOO
Ddetail lky	XIPPOPPP
Ddetail lla	LOTPRPPP
Ddetail med	LTTONPPP
Ddetail nal	LNPPVPPP
Ddetail ned	IUTPPOOP
Ddetail ngy	WKOPPPPP
Ddetail nky	TLPPPPPP
Ddetail oey	UKPPPPPP
Ddetail oft	SNRPNPPP
Ddetail oky	TITPOPPP
Ddetail old	UOPOMPPP
Ddetail ome	VKPPPPPP
Ddetail ood	PRJPTPPP
Ddetail ort	WKMPRPPP
Ddetail ped	TULPLPPP
Ddetail ple	TQPPLPPP
Ddetail raw	JQVPPPPP
Ddetail red	QSKOSOPP
Ddetail ree	MNNSTPPP
Ddetail sed	USQOJPPP
Ddetail sic	TLOPQPPP
Ddetail ted	NVSOMOOO
Ddetail thy	WJPPPPPP
Ddetail tra	]LKOOOOO
Ddetail ule	OPNPTPPP
Ddetail ved	PRVPIPPP
Ddetail ver	_HKPOPPP
Ddetail wed	SSKPQPPP
Ddetail xed	WMNPOPPP
Ddetail zed	VNOPNPPP
Ddetail zen	LTROPOOP
Ddetail() ain	MOUOQOOO
Ddetail() caf	LSPPTOOP
Ddetail() der	WNNOOOOO
Ddetail() eet	TOUOKOOO
Ddetail() isp	UQOOPOOO
Ddetail(- ded	OOUPNPPP
Ddetail(- een	PRPPPPPP
Ddetail(- ein	PSNPPOPP
Ddetail(- hed	PXPOKOOO
Ddetail(- ian	PWKPPPPP
Ddetail(- iry	PPJPWPPP
Ddetail(- led	PTROMOOO
Ddetail(- oft	MMTPRPPP
Ddetail(- red	NOUPPOOO
Ddetail(- spy	PJUQPPPP
Ddetail(- zed	UJPPQPPP
Ddetail-- ced	PQLPUOPP
Denergy rgy	PLOONOTV
Dfood() aat	TSPPJPPP
Dfood() ack	LUOPPPPP
Dfood() ady	VKOPPPPP
Dfood() agu	PLNPVPPP
Dfood() aji	OKQPVPPP
Dfood() ake	QQLOUPPP
Dfood() aki	JUUPMPPP
Dfood() ale	QNUPLPPP
Dfood() alt	UNMQPPPP
Dfood() ame	OUNPOPPP
Dfood() ang	NSRPNPPP
Dfood() ano	MXOPLPPP
Dfood() ant	NPSPPPPP
Dfood() apa	QJSPQPPP
Dfood() ari	OVNPMPPP
Dfood() aro	NOTPPPPP
Dfood() ash	QQLPRPPP
Dfood() asi	OYNPJPPP
Dfood() ass	LTUPLPPP
Dfood() ata	NTNPQPPP
Dfood() ati	OUOPMPPP
Dfood() ato	QLTOROOO
Dfood() ava	KROPTPPP
Dfood() avy	PNNPTPPP
Dfood() bap	QVNPLPPP
Dfood() bba	WIPPPPPP
Dfood() bby	TLPPPPPP
Dfood() bel	OVNPMPPP
Dfood() ble	QJPOWPPP
Dfood() bun	RLRPRPPP
Dfood() bzi	RKMPWPPP
Dfood() cab	XKMPOPPP
Dfood() cai	PRTPKPPP
Dfood() can	OVOPMPPP
Dfood() cha	OWQPJPPP
Dfood() coa	SJTPPPPP
Dfood() cob	ULOPPPPP
Dfood() cod	NRNPRPPP
Dfood() dal	QWQPHPPP
Dfood() dil	PUMPNPPP
Dfood() dip	UKMPSPPP
Dfood() ean	TMPOQOPP
Dfood() eat	NNUPOPPP
Dfood() eed	RPNPRPPP
Dfood() egg	QNUOOOOO
Dfood() eno	MMPSSPPP
Dfood() epe	MRMPSPPP
Dfood() erb	RKQPSPPP
Dfood() ero	LUPPPPPP
Dfood() ery	MTQPNPPP
Dfood() ese	OMNQWOOO
Dfood() eto	TQLPPPPP
Dfood() fin	ROMPRPPP
Dfood() fle	TMQPNPPP
Dfood() fta	OMSPQPPP
Dfood() gee	MOQOUPPP
Dfood() gim	PTOPMPPP
Dfood() guk	MVOPNPPP
Dfood() gur	OUQPKPPP
Dfood() gus	OXOPLPPP
Dfood() haa	NVLPPPPP
Dfood() hae	NWPPLPPP
Dfood() han	PVLPOPPP
Dfood() hee	NUTQHPPP
Dfood() her	WHNPTPPP
Dfood() hio	ORSPLPPP
Dfood() iao	NQTPMPPP
Dfood() ice	RRKQROOO
Dfood() ich	QNMPVPPP
Dfood() ige	PUPPLPPP
Dfood() iki	OYMPKPPP
Dfood() ila	POUOMPPP
Dfood() ile	LUPPOPPP
Dfood() imp	MOTOROPP
Dfood() ine	YNLOQOPP
Dfood() ing	ULLPTOOO
Dfood() ini	LSUPMPPP
Dfood() ino	KUOPRPPP
Dfood() ion	QISQRPPP
Dfood() iru	PVOPKPPP
Dfood() ish	XJQOOPPP
Dfood() ita	MQQRQPPP
Dfood() ite	NYOPJPPP
Dfood() itz	QOKPUPPP
Dfood() jin	OUMPOPPP
Dfood() ket	POUPMPPP
Dfood() key	ROSONPPP
Dfood() kon	PLTPPPPP
Dfood() lad	OQJOXPPP
Dfood() law	NUKPQPPP
Dfood() lbi	RTKPPPPP
Dfood() ler	OMVPNPPP
Dfood() lka	MYLOPPPP
Dfood() llo	UMOPPPPP
Dfood() lna	SULPMPPP
Dfood() loo	PISPSPPP
Dfood() low	MSRSLPPP
Dfood() mel	OKVPPPPP
Dfood() mon	QOSOOPPP
Dfood() mus	NVOPNPPP
Dfood() ndi	PVLPOPPP
Dfood() ndy	TJPPSPPP
Dfood() neh	PTNPNPPP
Dfood() ney	PXNOLPPP
Dfood() nko	PLYPLPPP
Dfood() noa	NWPOMOOO
Dfood() nta	NZKONPPP
Dfood() nut	RLTPOOOO
Dfood() oat	QJVPPPPP
Dfood() och	OKTPQPPP
Dfood() oda	QKQOUPPP
Dfood() ofu	PLSPRPPP
Dfood() ogi	NSTPLPPP
Dfood() oil	QMOQSPPP
Dfood() oja	PNNPTPPP
Dfood() oke	PNLPWPPP
Dfood() oky	VOMOQPPP
Dfood() oli	MVPPNPPP
Dfood() oll	VIMPUPPP
Dfood() omo	TMOPPPPP
Dfood() ona	PVNPKPPP
Dfood() ond	MORPRPPP
Dfood() one	LPTOQPPP
Dfood() ong	NSSPMPPP
Dfood() oni	OJSPTPPP
Dfood() ora	MTSPLPPP
Dfood() ori	OSTPKPPP
Dfood() ork	MLVPQPPP
Dfood() oro	VKRPNPPP
Dfood() oth	OLPRSPPP
Dfood() oti	QVOPKPPP
Dfood() oup	TKMQTPPP
Dfood() ous	MVNOOPPP
Dfood() ovy	NROSNPPP
Dfood() owl	VLOPPPPP
Dfood() own	RTMNOPPP
Dfood() pat	PUOPLPPP
Dfood() peh	OLVPOPPP
Dfood() per	VKOPQPPP
Dfood() pie	SMMOUPPP
Dfood() rel	OPUPLPPP
Dfood() ria	LUOPPPPP
Dfood() rib	SJVPOPPP
Dfood() rim	PVKPPPPP
Dfood() rin	OUSPIPPP
Dfood() rma	PMOPTPPP
Dfood() rum	PMSPPPPP
Dfood() shi	MRMPUPPP
Dfood() sil	RMRPQPPP
Dfood() siu	NOTPOPPP
Dfood() sso	NOVPNPPP
Dfood() sty	WIPPQPPP
Dfood() sub	RJTPQPPP
Dfood() tan	MVMPPPPP
Dfood() tea	UOMOPPPP
Dfood() tem	PUNPNPPP
Dfood() thy	LPPPTPPP
Dfood() ton	OGTRTPPP
Dfood() tou	PWMPLPPP
Dfood() tro	MMPTRPPP
Dfood() try	QMNOUPPP
Dfood() tsu	TONPPPPP
Dfood() tta	KTQPPPPP
Dfood() tte	NRJPXPPP
Dfood() tto	JWRPMPPP
Dfood() tty	TMKPUPPP
Dfood() uah	PUMPOPPP
Dfood() uan	PSMPPPPP
Dfood() uce	PNQPSPPP
Dfood() uid	RJUPOPPP
Dfood() uit	QJQOUPPP
Dfood() uji	NWNONPPP
Dfood() uma	OWMPMPPP
Dfood() ume	OMUPNPPP
Dfood() una	NOPOUPPP
Dfood() ung	RSOPLPPP
Dfood() upe	OUNPMPPP
Dfood() ura	POTPNPPP
Dfood() urg	TNKPSPPP
Dfood() ver	PUMPOPPP
Dfood() wal	NVNPNPPP
Dfood() yur	PUPPKPPP
Dfood() zza	SMPPRPPP
Dfood() 公仔面	PMPPTPPP
Dfood() 冻柠茶	PVNPMPPP
Dfood() 嘴边肉	PUNPNPPP
Dfood() 大馄饨	PKPPUPPP
Dfood() 小米粥	PUOPLPPP
Dfood() 小龙虾	WLPPMPPP
Dfood() 拌饭	PUPPKPPP
Dfood() 椰果	PTMPOPPP
Dfood() 烤茄子	PUPPLPPP
Dfood() 烫青菜	PUNPNPPP
Dfood() 珍珠	PTLPQPPP
Dfood() 空心菜	PUNPMPPP
Dfood() 红烧肉	OQSPMPPP
Dfood() 蛋花汤	PYPPHPPP
Dfood() 麻酱	PTOPMPPP
Dfood() 상추	PQLPTPPP
Dfood(- 196	PLNTSPPP
Dfood(- 5	VKOPPPPP
Dfood(- ala	OVPPLPPP
Dfood(- alf	TMNPRPPP
Dfood(- all	MXOPLPPP
Dfood(- ana	UKPPQPPP
Dfood(- ang	PSPPNPPP
Dfood(- ari	PWOPKPPP
Dfood(- ate	NVOPNOOO
Dfood(- ato	NNTOSOOO
Dfood(- bar	PMOPTPPP
Dfood(- ble	MSMOUPPP
Dfood(- chi	RTMPNPPP
Dfood(- dle	PMNPVPPP
Dfood(- dog	PLOPUPPP
Dfood(- eef	OPOPSPPP
Dfood(- eek	NURPKPPP
Dfood(- egg	NLROWOOO
Dfood(- ell	POWPKPPP
Dfood(- emi	PKUPPPPP
Dfood(- era	PWLPNPPP
Dfood(- ese	NUMQPPPP
Dfood(- ger	RKTPPPPP
Dfood(- gin	POMPUPPP
Dfood(- hip	OXKPOPPP
Dfood(- ian	OQMRQPPP
Dfood(- ice	QJQPUPPP
Dfood(- ilk	RHRPUPPP
Dfood(- ime	PWLPMPPP
Dfood(- imp	OUOPMPPP
Dfood(- int	PTRPKPPP
Dfood(- ish	MTPPPPPP
Dfood(- ken	LRUOPOOO
Dfood(- ket	OMOPVPPP
Dfood(- key	MUQPOPPP
Dfood(- lap	PLUPOPPP
Dfood(- loe	PULPPPPP
Dfood(- loo	PWMPLPPP
Dfood(- lur	PTOPNPPP
Dfood(- mac	PVOPKPPP
Dfood(- mbu	PTOPNPPP
Dfood(- mon	QMRPQPPP
Dfood(- mus	PLOPUPPP
Dfood(- nch	RKQPRPPP
Dfood(- ney	QLPPSPPP
Dfood(- noa	ONNPTPPP
Dfood(- oke	LSSPOPPP
Dfood(- ong	RRRPJPPP
Dfood(- oom	QLOPUPPP
Dfood(- oor	PKRPSPPP
Dfood(- opi	PVMPMPPP
Dfood(- ous	PKSPRPPP
Dfood(- pad	TLOPQPPP
Dfood(- pea	SGPPVPPP
Dfood(- roz	PTPPMPPP
Dfood(- rry	NPVPMPPP
Dfood(- rye	OXMPLPPP
Dfood(- sam	PUOPLPPP
Dfood(- san	PMOPUPPP
Dfood(- shy	PTMPPPPP
Dfood(- t	PMOPTPPP
Dfood(- tea	MVNPPPPP
Dfood(- teh	PVMPMPPP
Dfood(- ten	OLSPQPPP
Dfood(- tin	PMOPTPPP
Dfood(- tta	PMPPTPPP
Dfood(- tti	OUMPPPPP
Dfood(- tus	PLSPQPPP
Dfood(- uff	PKVPPPPP
Dfood(- ula	PNTPOPPP
Dfood(- una	NNWPNPPP
Dfood(- ura	VJPPPPPP
Dfood(- urt	PHUPTPPP
Dfood(- wan	PTMPPPPP
Dfood(- zi	VLOPOPPP
Dfood-) alf	PONPTPPP
Dfood-) ang	PNLPWPPP
Dfood-) ast	NSOPRPOP
Dfood-) aya	QPSPLPPP
Dfood-) bal	PUPPKPPP
Dfood-) ble	PTTPHPPP
Dfood-) box	VOOPMPPP
Dfood-) bun	JOQVQPPP
Dfood-) dal	PKMPYPPP
Dfood-) dle	OPWPKPPP
Dfood-) dry	PPYPGPPP
Dfood-) ead	PLRPSPPP
Dfood-) eam	OURPLPPP
Dfood-) ebi	PTPPLPPP
Dfood-) ice	PXPOJOOP
Dfood-) ilk	PVNPNPPP
Dfood-) ing	NJJP_PPP
Dfood-) lad	NVUPIPPP
Dfood-) lla	OOJPWPPP
Dfood-) ms	ONNPVPPP
Dfood-) ned	ROVPIPPP
Dfood-) pea	PONPTPPP
Dfood-) rry	QLNPVPPP
Dfood-) tea	PTOPMPPP
Dfood-) yam	PLOPUPPP
Dfood-- alt	PPUPKPPP
Dfood-- ant	ONLPXPPP
Dfood-- una	PURPJPPP
Dfood-- yam	PYPPGPPP
Dfood1 ace	UOOPOPPP
Dfood1 ack	WOOOMOOO
Dfood1 ady	NVOPMPPP
Dfood1 air	VMPPNPPP
Dfood1 are	OMWPNPPP
Dfood1 ase	TOLPRPPP
Dfood1 ate	ONSPPPPP
Dfood1 azy	LRUPNPPP
Dfood1 ced	SPPPMPPP
Dfood1 ear	MSSPNPPP
Dfood1 eep	RLPPRPPP
Dfood1 elt	NNUPOPPP
Dfood1 ely	WONPMPPP
Dfood1 ght	VMOPOOPP
Dfood1 igh	OOOPUOPP
Dfood1 ilt	UPOPLPPP
Dfood1 ine	UNOPOPPP
Dfood1 ing	TNNOSPOP
Dfood1 ion	KSPPSPPP
Dfood1 ish	SOPPNPPP
Dfood1 ken	KRUPNPPP
Dfood1 ket	LOOPUPPP
Dfood1 key	NPUPMPPP
Dfood1 lat	PPUPMOPP
Dfood1 low	ZONPKOOP
Dfood1 lue	LSSPOPPP
Dfood1 mix	OOOPTPPP
Dfood1 nal	NSPPPPPP
Dfood1 nch	KTRPPPPP
Dfood1 oat	WLOPNPPP
Dfood1 one	MNSSOPPP
Dfood1 ool	VKPPPPPP
Dfood1 oot	HTQPTPPP
Dfood1 ous	KSPPSPPP
Dfood1 per	QLOPTPPP
Dfood1 saw	ULPPOPPP
Dfood1 sed	LOPPUPPP
Dfood1 set	OONPUPPP
Dfood1 sun	XLOPOOPP
Dfood1 tor	MTPPPPPP
Dfood1 une	KWOPPPPP
Dfood1 ure	PVOPMPPP
Dfood2 ach	UOQPKPPP
Dfood2 ade	MYNPMPPP
Dfood2 ail	VOTPHPPP
Dfood2 ake	OPNOTPPP
Dfood2 ant	ONUPOPPP
Dfood2 art	XJOPPPPP
Dfood2 ast	NNTPRPPP
Dfood2 ate	UNNPPPPP
Dfood2 ath	YOMPMPPP
Dfood2 aut	LXPPMPPP
Dfood2 ble	OMQPSPPP
Dfood2 boo	PRSPLPPP
Dfood2 but	LTPPQPPP
Dfood2 chy	SLMPTPPP
Dfood2 con	VPOPKPPP
Dfood2 der	KQPPUPOP
Dfood2 ead	IWPPPPPP
Dfood2 eal	JUTPNPPP
Dfood2 eat	JNPO[OOO
Dfood2 eel	NNVPNPPP
Dfood2 ent	WOLPOPPP
Dfood2 erd	NMWPNPPP
Dfood2 est	TKNPSPPP
Dfood2 fen	PPNPSPPP
Dfood2 ged	LUPPPPPP
Dfood2 gel	JWPPPPPP
Dfood2 gem	STONMPPP
Dfood2 ger	MUPPOPPP
Dfood2 gue	LTUPMPPP
Dfood2 hef	UONPNPPP
Dfood2 her	YKOPMPPP
Dfood2 hiz	MPUPNPPP
Dfood2 hol	LRPRQPPP
Dfood2 igh	KPWOQOOO
Dfood2 ilk	LWRPLPPP
Dfood2 ine	OMVPMPPP
Dfood2 ing	\\JMPNPPP
Dfood2 ion	JXPPOPPP
Dfood2 ish	GZQPNPPP
Dfood2 ium	ROKPVPPP
Dfood2 ize	OPUPLPPP
Dfood2 ked	UROPKPPP
Dfood2 ket	RLNPVPPP
Dfood2 kin	VPNPLPPP
Dfood2 kle	NVNPOPPP
Dfood2 led	NTRPLPPP
Dfood2 let	PMMPWPPP
Dfood2 med	MQKPXPPP
Dfood2 nch	NPNPUPPP
Dfood2 ned	SORPLPPP
Dfood2 nge	ONVPMPPP
Dfood2 nip	RKUPPPPP
Dfood2 nse	VKOPPPPP
Dfood2 nut	KTPPRPPP
Dfood2 oaf	NONPUPPP
Dfood2 ock	SLRPNPPP
Dfood2 oke	NQTPNPPP
Dfood2 olk	MOUPPPPP
Dfood2 oll	LTPPPPPP
Dfood2 ood	LPPOUPOP
Dfood2 ool	[JNPNPPP
Dfood2 ort	VNPPMPPP
Dfood2 oss	PNVPMPPP
Dfood2 ost	LUOPPPPP
Dfood2 oud	VKPPPPPP
Dfood2 our	TOOPOPPP
Dfood2 ped	SNTPKPPP
Dfood2 pig	LQSQOPPP
Dfood2 ray	ULOPQPPP
Dfood2 red	[ONPIPPP
Dfood2 ree	NONPUPPP
Dfood2 rnt	VQLPNPPP
Dfood2 rus	QNLPUPPP
Dfood2 sea	VNNOOPPP
Dfood2 son	GWSPPPPP
Dfood2 ste	NOKPXPPP
Dfood2 tal	OPTPMPPP
Dfood2 ter	RNLPVPPP
Dfood2 tir	VPNPLPPP
Dfood2 ton	VNNPOPPP
Dfood2 tty	VKPPPPPP
Dfood2 ube	VNNPOPPP
Dfood2 uby	UPOPMPPP
Dfood2 uff	NROPSOPP
Dfood2 umb	OOPOTPPP
Dfood2 ump	LNVPQPPP
Dfood2 ure	KOOPXPPP
Dfood2 ust	MOOUQPPP
Dfood2 vel	LQUPNPPP
Dfood2 ver	SNSRLPPP
Dfood2 yer	XOLPNPPP
Dfood3 ade	LPMPXPPP
Dfood3 aga	NRSPMPPP
Dfood3 agi	LQTPOPPP
Dfood3 ake	OPNPTPPP
Dfood3 aki	MXMPPPPP
Dfood3 ako	NUPPLPPP
Dfood3 ala	NLSPTPPP
Dfood3 ana	KNRPUPPP
Dfood3 ank	ONNPUPPP
Dfood3 ant	MNQPUPPP
Dfood3 ara	OMVPOPPP
Dfood3 are	NTRPMPPP
Dfood3 b	VMNPPPPP
Dfood3 chi	OQUPKPPP
Dfood3 day	YKNPOPPP
Dfood3 din	LSOPRPPP
Dfood3 dr	UKPPPPPP
Dfood3 e	YOLOOOOO
Dfood3 eek	KOVPPOPP
Dfood3 eep	PVNPLPPP
Dfood3 egi	LQUPNPPP
Dfood3 eme	OLQPUPPP
Dfood3 gia	TONPNPPP
Dfood3 hee	PPMPSPPP
Dfood3 hio	OSRPKPPP
Dfood3 hoi	NUNPOPPP
Dfood3 ian	STKPNPPP
Dfood3 ict	VKOPPPPP
Dfood3 ilo	MOUPOPPP
Dfood3 ina	MOVPOPPP
Dfood3 ind	MSQPOPPP
Dfood3 ing	NMPPVPPP
Dfood3 ise	OVNQLPPP
Dfood3 ish	JQRPUPPP
Dfood3 ite	PZLPJPPP
Dfood3 ito	NNVRMPPP
Dfood3 iya	OOTPMPPP
Dfood3 jo	UONPOPPP
Dfood3 k	UNOPPPPP
Dfood3 kat	VNLPPPPP
Dfood3 keh	LTRPOPPP
Dfood3 let	NPVPMPPP
Dfood3 lla	OSSPMPPP
Dfood3 lle	MXNPOPPP
Dfood3 llo	NMWPOPPP
Dfood3 m	]MLPKPPP
Dfood3 mbu	QLSPPPPP
Dfood3 mei	XNMPMPPP
Dfood3 min	UNMOROOP
Dfood3 mme	OXLPNPPP
Dfood3 mon	TLPPPPPP
Dfood3 mr	ULOPPPPP
Dfood3 mrs	WKOPPPPP
Dfood3 nga	LPRPRPPP
Dfood3 nna	UPNPMPPP
Dfood3 nne	UMOPOPPP
Dfood3 nog	JVPPPPPP
Dfood3 nos	ULNPRPPP
Dfood3 nse	UKPPPPPP
Dfood3 obo	OPTPNPPP
Dfood3 ock	OPTPMPPP
Dfood3 oco	UKMPTPPP
Dfood3 oji	POVPLPPP
Dfood3 one	LLRPVPPP
Dfood3 ong	QMRPQPPP
Dfood3 ous	OOUPMPPP
Dfood3 p	ULOPPPPP
Dfood3 per	NSNPQPPP
Dfood3 rah	PPLPTPPP
Dfood3 rte	ONUPOPPP
Dfood3 rto	NONPVPPP
Dfood3 sai	PUKPPPPP
Dfood3 sam	NOOPTPPP
Dfood3 san	SLPPQPPP
Dfood3 sin	OOMPTPPP
Dfood3 son	SONPPPPP
Dfood3 ssy	VPLPNPPP
Dfood3 st	TNNPQPOP
Dfood3 su	LVNPPPPP
Dfood3 t	VMNPOPPP
Dfood3 til	UOPPNPPP
Dfood3 uki	SLNPSPPP
Dfood3 uya	ULOPPPPP
Dfood3 wth	UMOPPPPP
Dfood3 wu	OPUPMPPP
Dmacro cro	XMOOOOOO
Dmeasure all	LOOOKSVS
Dmeasure ant	PUPPPLPP
Dmeasure ash	PPOPMXMP
Dmeasure ass	NROPMTPQ
Dmeasure ate	PPOPTNMQ
Dmeasure bag	ONOPMTTO
Dmeasure bar	QROPWKKP
Dmeasure bed	XOOPNONO
Dmeasure big	SNPPNLVP
Dmeasure bit	UOORPPMO
Dmeasure box	PQOPSRLO
Dmeasure can	UMOPMQRP
Dmeasure cup	OMOPSRPP
Dmeasure der	WPOPNLNQ
Dmeasure ead	POPPVNNP
Dmeasure eaf	QUSPOMLO
Dmeasure ful	NOOPLWQP
Dmeasure hin	RRSPSJNO
Dmeasure hot	RPOPWLNP
Dmeasure ice	JMOPTRTO
Dmeasure ick	TQVOPJLO
Dmeasure ide	VOMPPOOP
Dmeasure ing	NNOPSSOP
Dmeasure ini	KSWPJOSO
Dmeasure iny	WPOPLOPP
Dmeasure ion	LOPPPRTP
Dmeasure ium	MOQPMSTO
Dmeasure l	TNOPMPTO
Dmeasure lar	LRUPLNSQ
Dmeasure lb	SUOPPKOP
Dmeasure let	MPSPTONP
Dmeasure mbo	ORSPQKPP
Dmeasure nch	OPNPMPWO
Dmeasure nde	MOOPNUTO
Dmeasure ner	WNOPMRNP
Dmeasure ole	QQSPOLQO
Dmeasure oon	SNNPMXMO
Dmeasure oop	KOOPPSTP
Dmeasure ove	MOWPOOPP
Dmeasure ped	XPOPNPLP
Dmeasure pot	ONNPTSPO
Dmeasure rge	LSPPLPSS
Dmeasure rop	PPPPUOMP
Dmeasure tem	QOOPOTNP
Dmeasure tin	QMOPMTRO
Dmeasure tle	WNNPMQQO
Dmeasure uch	SOOPUNLP
Dmeasure unk	UPOPRNMP
Dmeasure vel	SOUPOMMP
Dmeasure() kle	NTRONPNO
Dmeasure() owl	OLNOSRSP
Dmeasure(- all	TSMPNOOP
Dmeasure(- ass	POUPNOPP
Dmeasure(- cup	MWNPPOPP
Dmeasure(- ide	OSNPPPPP
Dmeasure(- ini	OTLOTOOO
Dmilk() oat	NUOPPOOP
Dmilk-) ilk	OMOOWOOO
Dseller ndi	LVPPOPPP
Dseller tco	VJPPPPPP
Dseller tle	NKRPUPPP
Dseller(- ood	UKPPQPPP
Dseller(- ret	MUPPPPPP
Dunknown1 aid	VOPPMPPP
Dunknown1 ate	NPPPRPPP
Dunknown1 awn	KVPPPPPP
Dunknown1 ess	MTPPPPPP
Dunknown1 ing	XMOOOOOO
Dunknown1 ion	ISPPUPPP
Dunknown1 nce	JSPPTPPP
Dunknown1 nch	NMPPVPPP
Dunknown1 ned	UNOPNPPP
Dunknown1 no	TPQOOOOO
Dunknown1 per	LTPPPPPP
Dunknown2 ack	MPPPTPPP
Dunknown2 ale	KPVPPPPP
Dunknown2 ane	MVNPPPPP
Dunknown2 ber	VNMPOPPP
Dunknown2 bly	VKOPPPPP
Dunknown2 cal	MSPPPPPP
Dunknown2 cus	KSPPRPPP
Dunknown2 ded	XONPLPPP
Dunknown2 dle	WNOPMPPP
Dunknown2 eat	ROUPKPPP
Dunknown2 ent	YMNPNPPP
Dunknown2 eze	LPPPTPPP
Dunknown2 ful	UKPPPPPP
Dunknown2 ght	VOOPMPPP
Dunknown2 hed	\\NNOLOOO
Dunknown2 ide	VPOPLPPP
Dunknown2 ien	MPOPTPPP
Dunknown2 ill	SNPOPPPP
Dunknown2 ing	UQQOMOOO
Dunknown2 led	XNLOPOOO
Dunknown2 lit	QMRPPPPP
Dunknown2 med	UPOPMPPP
Dunknown2 ned	RMTPMPPP
Dunknown2 nus	ZNMPLPPP
Dunknown2 oly	MOUPPPPP
Dunknown2 oud	SPNPPPPP
Dunknown2 ped	UNQPMOPP
Dunknown2 sed	TORPLPPP
Dunknown2 sly	VMNPPPPP
Dunknown2 urf	LRPPSPPP
Dunknown2 vil	IVPPQPPP
Dunknown2 zed	VOOPLPPP
Dunknown3 aat	TMOPOPPP
Dunknown3 aca	NMUPPPPP
Dunknown3 adi	WPOPJPPP
Dunknown3 ado	KPPPVPPP
Dunknown3 aka	YONPKPPP
Dunknown3 ale	MTMPRPPP
Dunknown3 ama	JSTPOPPP
Dunknown3 and	NLVPPPPP
Dunknown3 ang	KPWPOPPP
Dunknown3 ant	SLSPNPPP
Dunknown3 ara	KUPPPPPP
Dunknown3 ase	JOPPXPPP
Dunknown3 ash	ULOPPPPP
Dunknown3 ast	VKPPPPPP
Dunknown3 ata	JRMPWPPP
Dunknown3 ate	UNQPNPPP
Dunknown3 aut	NLWPOPPP
Dunknown3 bed	VPOPKPPP
Dunknown3 bja	OMUPOPPP
Dunknown3 boy	UMPPOPPP
Dunknown3 cai	JWPPPPPP
Dunknown3 cha	IVRPPPPP
Dunknown3 chi	JYPPMPPP
Dunknown3 cik	LWOPNPPP
Dunknown3 dgy	TLPPPPPP
Dunknown3 dnt	]LLOMPOO
Dunknown3 eal	JUPPQPPP
Dunknown3 eby	NSPPPPPP
Dunknown3 eld	WNOPLPPP
Dunknown3 ena	SMPPPPPP
Dunknown3 ent	UKPPPPPP
Dunknown3 ess	YKOPOPPP
Dunknown3 fam	UNNPPPPP
Dunknown3 fel	IXPPPPPP
Dunknown3 fen	UNMPPPPP
Dunknown3 frm	WONPMPPP
Dunknown3 ful	WIPPPPPP
Dunknown3 gen	KUPPPPPP
Dunknown3 gly	VLPPOPPP
Dunknown3 hen	MOOPTPPP
Dunknown3 hl	NTOPPPPP
Dunknown3 hur	TLPPPPPP
Dunknown3 ibe	NPNPUPPP
Dunknown3 ica	JTRPPPPP
Dunknown3 ich	HUPPTPPP
Dunknown3 ido	KXOPPPPP
Dunknown3 ie	VNOPMPPP
Dunknown3 iku	PMTPOPPP
Dunknown3 imo	MSSPMPPP
Dunknown3 inc	UOOPMPPP
Dunknown3 ine	WMNPOPPP
Dunknown3 ing	WNMPNPPP
Dunknown3 ino	KOPPVPPP
Dunknown3 isa	NOPPTPPP
Dunknown3 iso	JURPNPPP
Dunknown3 ito	IXPPOPPP
Dunknown3 iya	ULPPPPPP
Dunknown3 jin	UPLPOPPP
Dunknown3 kgo	NOTPPPPP
Dunknown3 kin	TLPPPPPP
Dunknown3 km	VNOPMPPP
Dunknown3 let	KUPPPPPP
Dunknown3 llo	LNWPPPPP
Dunknown3 lpi	MTPPPPPP
Dunknown3 lua	OPMPTPPP
Dunknown3 med	ULOPPPPP
Dunknown3 men	NVPPLPPP
Dunknown3 nah	VLNPPPPP
Dunknown3 nch	KRPPSPPP
Dunknown3 ncl	WOOPLPPP
Dunknown3 nd	TOOPOPPP
Dunknown3 nda	MUPPNPPP
Dunknown3 nny	LNPPWPPP
Dunknown3 nt	VPNPMPPP
Dunknown3 oct	ROPPPPPP
Dunknown3 ofu	LWPPNPPP
Dunknown3 ole	JPVPPPPP
Dunknown3 oli	RSKPPPPP
Dunknown3 oni	LQSOSPPP
Dunknown3 ood	ULOPQPPP
Dunknown3 ori	MVOPNPPP
Dunknown3 ory	WJPPPPPP
Dunknown3 osa	LWPPNPPP
Dunknown3 oux	MPTPPPPP
Dunknown3 own	WNMPNPPP
Dunknown3 owy	XJOPPPPP
Dunknown3 pms	ULPPOPPP
Dunknown3 ppa	YIOPPPPP
Dunknown3 rba	JTSPPPPP
Dunknown3 rio	MMXPOPPP
Dunknown3 rke	LTPPPPPP
Dunknown3 rs	VKPPPPPP
Dunknown3 s	VMPPNPPP
Dunknown3 shi	LSTPNPPP
Dunknown3 sik	SKRPPPPP
Dunknown3 sos	MUOPOPPP
Dunknown3 tel	OTSPKPPP
Dunknown3 ten	NMWPNPPP
Dunknown3 ter	KVQPOPPP
Dunknown3 tik	KQPPTPPP
Dunknown3 ton	UNNPPPPP
Dunknown3 top	XLPPMPPP
Dunknown3 tsu	MSRPOPPP
Dunknown3 uke	KWOPOPPP
Dunknown3 ula	TLPPPPPP
Dunknown3 una	QSPPMPPP
Dunknown3 uni	LRSPPPPP
Dunknown3 ush	NUPPMPPP
Dunknown3 uyu	NVMPPPPP
Dunknown3 ver	TLPPPPPP
Dunknown3 wfh	UONPNPPP
Dunknown3 wiv	UOOPNPPP
Dunknown3 y	VPKPOPPP
Dunknown3 ゃった	UPPPLPPP
Dunknown3 キロ	SMPPPPPP
Dunknown3 トール	TOOPNPPP
Dunknown3 上班摸	TLPPPPPP
Dunknown3 丝	MONPVPPP
Dunknown3 事给	VLOPPPPP
Dunknown3 分	SOLPRPPP
Dunknown3 味	NPLPWPPP
Dunknown3 夜	VJPPPPPP
Dunknown3 奇亚籽	NOVPMPPP
Dunknown3 奶	LPOSRPPP
Dunknown3 妈妈	TLPPPPPP
Dunknown3 斋啡	KVPPOPPP
Dunknown3 昼	UKPPPPPP
Dunknown3 气好冷	TPPPMPPP
Dunknown3 烩	MOOPUPPP
Dunknown3 皮	MOPPUPPP
Dunknown3 粉	NOPPTPPP
Dunknown3 美乃滋	MPPSPPPP
Dunknown3 要	TPOMPPPP
Dunknown3 走	UNOPNPPP
Dunknown3 走葱	LOPWNPPP
Dunknown3 里	XNNPLPPP
Dunknown3 食咗	VNPPLPPP
Dunknown3 馅	UONPNPPP
Dunknown3 香	MOOSRPPP
Dunknown3 香干	KROPSPPP
Dunknown3 麦皮	KQPPTPPP
Dunknown3 黑	LTPPPPPP
Dunknown3 빼고	UOPPMPPP
Dunknown3 야식	SMPPPPPP
E #0,0005	WMPPONOP
E #0.002	UOOPOOPP
E #0.003	WMOPOOOP
E #0.004	VOPPNOPP
E #0.03	WMOOOOOO
E #0.04	WMPPONOP
E #0.05	VMPPPNPP
E #0/001	cEOOPLNO
E #0/002	UPPPNNPP
E #0/02	YKPPPNOP
E #01	SNPOOOSP
E #01size	NMPPNSUP
E #02size	NMOPNTTP
E #03	MOOOPQUP
E #exactg	PNNOOMWR
E #exactlb	UOPPOQMO
E #exactmg	WPPPPKNP
E #exactml	MOOPNSSO
E #exactoz	NOPPOVOO
E #unitbowl	PPPPQPNS
E #unitbox	OOPPPNUO
E #unitglass	QOPPOSQM
E #unithandful	OPPPPNVN
E #unitplate	NOPPPMXO
E #unitpot	OTPPPLNS
E #unitpump	PTTPOMMP
E #unitscoop	OOPPPSPO
E #unitshot	OSWPPOIO
E #unitstick	NNPPPPTP
E #unitteaspoon	OOPPOSOP
E #w0half	ROQORNSL
E #w0shared	LOOPNUI\\
E #w0sizehalf	NMOOOSVO
E #w0split	KNOPOXJX
E #w0third	PPPPPNTP
E #w0three	RROPPMUK
E #w1	SNPOOMUP
E #w1size	ONPPNRSP
E #w2few	PNPPNVOP
E #w4	WLNNNQRO
E #x1	OMOPNSVP
E #x2	NOOONOXO
E #x3	OOPPNPVP
E 2%	PLRPSPPP
E 3%	UNPPMPPP
E 30%	RMUPMPPP
E 4.5%	UPLPOPPP
E 5	UKPPPPPP
E 50%	ULSPMPPP
E aam	TJPPSPPP
E abacus	KSPPRPPP
E after	STOPKPPP
E air	IYQPNPPP
E aka	YONPKPPP
E alien	MPOPTPPP
E almond	MRQPSOPP
E americano	MTPPPPPP
E amul	LUPPPPPP
E angel	KQSPPPPP
E animal	LSTPMPPP
E anko	QMUPLPPP
E apricot	KSPPRPPP
E around	VPPPKPPP
E arugula	QUNPLPPP
E as	VOPPLPPP
E asam	NONPTPPP
E asparagus	OXMPLPPP
E at	_NMPHPPP
E ate	VMPPMPPP
E aunitbite	LPPPPSRO
E aunitplate	OPPPORKU
E aunitside	XPPPPKNO
E b	TMOPPPPP
E baby	SNNQOPPP
E babybel	OUOPNPPP
E bag	MNPPNSUP
E baguette	QKOPVPPP
E bak	OMOPVPPP
E baked	TOKPSPPP
E bakery	UOKPQPPP
E bakewell	POUPLPPP
E ball	POOPTQNO
E bamboo	NOWPLPPP
E bangkit	MOOPTPPP
E bar	RNOPXOKP
E bara	OMUPOPPP
E barista	KPVPOPPP
E based	MOPPUPPP
E batter	RNKPUPPP
E battered	NNTPPPPP
E bc	TPPPLPPP
E beansprout	OUQPLPPP
E beef	NOPPUPPP
E been	JOSPTPPP
E beer	NULPRPPP
E before	WPOPKPPP
E belly	NONPWPPP
E benedict	TKOPQPPP
E bernaise	PSPQLPPP
E berry	PRRPMPPP
E between	XOPPIPPP
E bfast	UKPPPPPP
E bhaat	PTPPLPPP
E bibim	NNMPWPPP
E birthday	UIRPQPPP
E biscuit	RNOPRPPP
E bit	QOORROMP
E bite	TQPPSJMP
E bitter	RIUPPPPP
E blanched	OSPPNPPP
E blueberry	QQRPMPPP
E boat	WMOPNPPP
E bodega	LTPPPPPP
E boil	MPOPTPPP
E boiled	RQQPMPPP
E bone	ESTSRPPP
E boost	LUOPPPPP
E boston	ONTPOPPP
E bottle	NMNPOSVP
E bourke	LTPPPPPP
E bowl	OLMOURRQ
E box	OQOPVPLO
E brain	TMPPPPPP
E braised	QSKPRPPP
E bran	LOMPXPPP
E brand	JSPPSPPP
E bread	RLMQUPPP
E breadstick	OWOPLPPP
E breakfast	NOOPUOPP
E breast	ONTPQPPP
E breeze	LPPPTPPP
E brewed	[MLPLPPP
E brickfield	UPPPLPPP
E brisket	OOTPMPPP
E broth	ROJNWPPP
E brunch	WLPPMPPP
E buffet	KRPPSPPP
E built	UPOPLPPP
E bulgogi	NRTPLPPP
E bulgur	OVNPMPPP
E bun	OLPQTPPP
E bundle	TNOPPPPP
E burger	RNMPTPPP
E butatama	LQTPOPPP
E buttered	OUPPMPPP
E buttermilk	MXMPNPPP
E by	UNOPNPPP
E cacik	NVOPNPPP
E caffeine	UMOOPPPP
E cake	OMLPYPPP
E came	SPPPMPPP
E campari	OSSPKPPP
E candy	UJPPQPPP
E canned	MUTPJPPP
E caper	PTNPOPPP
E cappuccino	NRPPQPPP
E caramelised	ULOPPPPP
E casserole	MKRPVPPP
E champagne	SMPPPPPP
E chapati	OTNPOPPP
E charsiu	NSSPLPPP
E chawanmushi	PUMPNPPP
E chee	PPMPTPPP
E cheese	NSTQLPPP
E cheesecake	QOOPRPPP
E cheong	OOLPVPPP
E chestnut	LSOPSPPP
E chicken	NPMOYOOO
E chili	SONQOPPP
E chinese	PUMPNPPP
E chip	SNLOUOPP
E chipotle	OLSPTPOP
E chippy	KUPPPPPP
E chocolate	NQSOOPPP
E chole	OSPPNPPP
E chopped	NROPRPPP
E chundo	LUPPOPPP
E chunk	OPPPUPLP
E ciabatta	PKNPWPPP
E cilantro	MNRVMPPP
E clear	MPUPNPPP
E clementine	RSNPMPPP
E cloud	ULPPPPPP
E club	ITOPTPPP
E coated	UOMPPPPP
E cob	UMPPNPPP
E cocoa	SLPPPPPP
E cod	OOMPUPPP
E coke	QTLPOPPP
E cold	MUNPQPPP
E coleslaw	OXOPKPPP
E combo	FSOPWPPP
E con	UPOPLPPP
E conference	MTPPPPPP
E congee	OMPPVPPP
E cooked	UMTOKPPP
E cooky	OPOOTPPP
E cool	WKPPOPPP
E cortado	LTOPRPPP
E costco	TLPPPPPP
E cotton	SKOPSPPP
E crabby	TLPPPPPP
E cracked	UMPPNPPP
E cracker	OKNPYPPP
E crackling	UNMPOPPP
E cream	POMQSPPP
E creme	QNLPVPPP
E crepe	LROPSPPP
E crisp	SLOPTOOP
E crispy	HRNRVPPP
E croissant	KSOPTPPP
E crumb	QOOOSPPP
E crunch	OONPVPPP
E crunchy	QTMPNPPP
E crust	ROMOSPPP
E cu	LTPPPPPP
E cucumber	OSNPPPPP
E cup	NOOOTPPP
E cured	UPNPNPPP
E cutting	VJPPPPPP
E dabao	TNPPNPPP
E dabba	WIPPPPPP
E daikon	PMSPPPPP
E dal	NUQPMPPP
E danmuji	NWNONPPP
E dark	LSRPPPPP
E date	UMNPPPPP
E day	MNQPTPPP
E deep	VJPPPPPP
E devil	IVPPQPPP
E didnt	XONOMPPP
E diet	SWNOJPPP
E diluted	UPSPHPPP
E dip	UHMPUPPP
E dog	KOPPWPPP
E dogfish	LTPPPPPP
E domino	LTPPPPPP
E donne	UMOPOPPP
E double	LMTPSOPP
E dr	TMOPPPPP
E drained	LOVPPPPP
E dream	UKPPPPPP
E dressed	XMNPMPPP
E drink	MMONYPPP
E dripping	SPPPMPPP
E drop	PPPPUOMP
E dry	NNXPMPPP
E duck	QRHQSPPP
E dumpling	SOJPTPPP
E during	UPPPLPPP
E eat	LSPPRPPP
E edamame	OSNPPPPP
E edition	JPPPVPPP
E eel	LQVPNPPP
E eggnog	KUPPPPPP
E elevense	UKPPPPPP
E energy	MLPOPPRV
E enrobed	XNOPKPPP
E everything	LSNPTPPP
E extra	NOTPOPPP
E fen	PPNPSPPP
E ficelle	MOPPTPPP
E filled	WONPMPOP
E fillet	NQOPVONP
E filling	UONPNPPP
E firm	PLQPSPPP
E first	WLPPMPPP
E fish	RIPOVPPP
E fishball	NSTPLPPP
E fishbowl	VLOPPPPP
E flaky	TLPPPPPP
E flavored	SOIPVPPP
E flaxseed	PUPPLPPP
E flour	PJRPUPPP
E fluffy	ULPPPPPP
E food	NNPOUPPP
E for	[MOPJPPP
E fortune	KWOPPPPP
E frappuccino	NMNPWPPP
E free	TKNPTPPP
E friday	UNPPMPPP
E frijole	JPVPPPPP
E frittata	NMPPUPPP
E fritter	MPMPVPPP
E frm	WONPMPPP
E from	aMMPFPPP
E frothy	TLPPPPPP
E fruit	PTMOOPPP
E fry	LPPQTPPP
E fuji	SNSPMPPP
E g	KSPPUNPP
E ganach	OPMPTPPP
E gao	LPTPQPPP
E garam	WMPPLPPP
E garden	KWOPPPPP
E gate	UNPPNPPP
E gelato	NNRPSPPP
E genmaicha	OUMPOPPP
E gingerbread	LTPPPPPP
E glass	OQQPLSPP
E glazed	VLMPRPPP
E gnocchi	NNPPTPPP
E go	OMPPTPPP
E gobo	ORSPLPPP
E gochujang	PMUPNPPP
E goji	PRSPKPPP
E gomen	NVPPMPPP
E goreng	NNNPWPPP
E got	UMPPOPPP
E grand	LTPPQPPP
E grande	NOPPNVQP
E granola	NVNPMPPP
E granule	OPNPTPPP
E gravy	SRJPQPPP
E green	PLROUOOO
E guacamole	MUROLPPP
E gujju	LTPPPPPP
E gummy	SLNPRPPP
E had	WNOPLPPP
E half	UKPPQPPP
E halfsugar	JOXPNPPP
E halibut	LSPPQPPP
E handful	NOOPLVRP
E hangover	VPMPMPPP
E harissa	ONTPOPPP
E harmless	MTPPPPPP
E has	TPOPMPPP
E head	POOPVNNP
E heaped	XPOPNPLP
E hl	NTOPPPPP
E hoesik	TLPPPPPP
E hokkaido	KSPPRPPP
E home	PUPPMOPP
E homemade	YMPPJPPP
E horseradish	OVNPMPPP
E hotel	TLPPPPPP
E hummus	ORPPOPPP
E i	UNOPNPPP
E ice	SMJPWPPP
E icecream	SMNNUPPP
E iced	MQOTQPPP
E idli	NNTPQPPP
E ie	VNOPMPPP
E im	TNPOOPPP
E inc	UOOPMPPP
E inch	NMPPVPPP
E incl	WOOPLPPP
E included	TPPPLPPP
E indian	WOLPOPPP
E injera	LVNPPPPP
E innocent	KWPPNPPP
E inside	QUOPLPPP
E instead	VPOPLPPP
E intestine	NPUQKPPP
E isolate	OMSPPPPP
E italian	NSLPTPPP
E item	SPOPPPNP
E jacket	OKOPWPPP
E jalebi	PTPPLPPP
E jam	QQKNUPPP
E jeonju	KQTPPPPP
E jo	ULOPPPPP
E juice	UMJQTPPP
E juicy	ULOPPPPP
E jumbo	PTQPPKPP
E jumeokbap	PTPPLPPP
E just	SNPPOPPP
E k	UNNPPPPP
E kaofu	LWPPNPPP
E karaage	PVJPPPPP
E katsu	OMMPWPPP
E kaya	OPSPMPPP
E kena	SMPPPPPP
E kenduri	VNOPMPPP
E key	NOUPNPPP
E kin	VPNPLPPP
E kinako	OUPPLPPP
E kingfish	MOUPPPPP
E km	VNOPMPPP
E kofta	ONTPPPPP
E komatsuna	LUQPNPPP
E konbini	KUPPPPPP
E koppepan	ONOPTPPP
E korean	OWLPNPPP
E krispykreme	HZPPPOPP
E l	NNOPMSUP
E lager	MMRPSPPP
E lard	KSNQSPPP
E large	MTQPIPSR
E latte	OPNPTPPP
E lavender	RLPPSPPP
E lavosh	OTOPNPPP
E layered	UOOPMPPP
E layover	TLPPPPPP
E leaf	STOPSMLO
E leftover	ZIOPOPPP
E lentil	NPRPRPPP
E less	LPXPMPPP
E level	SOUPOMMP
E life	ULOPPPPP
E lime	QMNPTPPP
E lol	TPPPMPPP
E london	KUPPPPPP
E long	NSRPNPPP
E louisa	KUPPPPPP
E lowfat	NQUPMPPP
E lowsugar	JPZPNPPP
E lua	OPMPTPPP
E lunch	UKOPRPPP
E m	XMNPLPPP
E machine	JUPPQPPP
E mackerel	ORSPLPPP
E made	TMRPNPPP
E manner	LUPPPPPP
E margherita	NLQPUPPP
E marigold	LTPPPPPP
E marinated	UNOPNPPP
E marshmallow	MURPLPPP
E masala	NOMPVPPP
E mashed	TQMPOPPP
E masin	OOMPTPPP
E matar	NOOPTPPP
E matcha	MNWPPPPP
E mate	KPPPUPPP
E mature	NOMPWPPP
E matzo	ONVPMPPP
E mayonnaise	PMLRVPPP
E mcdonald	PLPPUPPP
E meal	KMOPYPPP
E medium	NOUPJRSO
E mei	TPNPNPPP
E melting	VMPPNPPP
E merah	PPLPTPPP
E meringue	JRTPPPPP
E microwave	KSPPSPPP
E microwaved	UOOPNPPP
E mild	LOWPOPPP
E milk	PKSOVOOO
E milo	MWNPNPPP
E min	UNNOQPPP
E minced	LRSPOPPP
E mini	LTSOMPQO
E minus	XONPLPPP
E minute	MPOPTPPP
E mix	LOOPWPPP
E mixed	VKMPRPPP
E mochi	PJSPSPPP
E momo	SLSPNPPP
E mon	TLPPPPPP
E moong	MSWPIPPP
E more	RLTPOPPP
E mr	TLPPPPPP
E muffin	ONOPTPPP
E mugful	ULPPPPPP
E munchy	TLPPPPPP
E mussel	KVPPPPPP
E mutton	SMVPKPPP
E nana	KSSPOPPP
E napa	PLVPNPPP
E nasi	MXMPNPPP
E natto	MTPPOPPP
E nd	TOOPOPPP
E nduja	POMPTPPP
E near	UOOPMPPP
E nest	WJNPQPPP
E nip	UKPPPPPP
E no	VQQOMONO
E nonfat	NUQONPPP
E noodle	QKLPZOOP
E noryangjin	UPLPOPPP
E nos	WLOPNPPP
E not	WNOPNOPP
E nyonya	KUPPPPPP
E oat	MNROVOOO
E oatmeal	OPMPUOPP
E off	TOPPNPPP
E office	WKPPNPPP
E oil	RPLPRPPP
E omelette	NQLPVPPP
E onion	NSRQMPPP
E oolong	NWOPMPPP
E oop	TPPPLPPP
E order	WPOPNLNR
E oriental	OPTPMPPP
E original	MNPPUPPP
E orzo	PKOPVPPP
E out	UOPPMPPP
E over	SQSPJPPP
E overnight	RLNPTPPP
E p	ULOPPPPP
E paisa	NOPPTPPP
E pan	EUPPWPPP
E panini	PKQPUPPP
E panino	LOPPUPPP
E papaya	MTNPQPPP
E paper	ONOPTPPP
E pasta	QKPPUPPP
E paste	NOLPXPPP
E patty	RMLPUPPP
E pea	VKNORPPP
E peach	RJRPRPPP
E peanut	RLTPOPPP
E peel	JPNRVPPP
E peppermint	OTOPNPPP
E pepperoni	NMVPOPPP
E perinaise	MUPPNPPP
E personal	MSPPPPPP
E phulka	MVNOPPPP
E pickle	RVMRJPPP
E pickled	LPVPNPPP
E pie	SMLOVPPP
E pig	LSSQMPPP
E pillowy	VLOPOPPP
E pint	QNPPPTMP
E piped	UPOPMPPP
E pistachio	PRSPLPPP
E pizza	TIQPRPPP
E plain	MQVPMPPP
E plate	OPOPUNMR
E platter	TMMPRPPP
E please	TPPPMPPP
E pocket	LOOPUPPP
E pod	QKOPUPPP
E podded	NNTPPPPP
E polenta	OVOOMPPP
E pomegranate	PRRPLPPP
E pool	UKPPPPPP
E pop	RKNPUPPP
E popper	OTOPMPPP
E pork	OPPOTOPP
E portion	LOPPPRTP
E pot	MPOPVPPO
E pouch	OOOPURLP
E powder	MNQPUPPP
E pre	SNPPOPPP
E proat	UKPPPPPP
E protein	QKKPZPPP
E puff	NPOPTOPP
E pulp	LPPPUPPP
E puree	NONPUPPP
E quartersugar	MOXPLPPP
E quest	MTPPPPPP
E raat	TMOPOPPP
E ragi	KRSPPPPP
E ragu	PNLPUPPP
E raising	MPPPTPPP
E ramekin	TLPPPPPP
E rasam	PTRPJPPP
E rasher	WIOPQPPP
E ratatouille	MVNPOPPP
E rated	VLOPPPPP
E raw	JPYPMPPP
E ready	MUPPNPPP
E redbush	NUPPMPPP
E reduced	SPPPMPPP
E regular	NPUPJPTO
E removed	LPPPTPPP
E rendang	PSPPMPPP
E restaurant	VOOPLPPP
E ricotta	MQOPSPPP
E rigatoni	PKPPUPPP
E ring	QPPPUMNP
E rioja	PNNPTPPP
E ripe	VMMPQPPP
E roasted	OSOOQOOO
E rokeby	MTPPPPPP
E roll	WHMPUPPP
E rolled	WNLPOPPP
E romaine	ZKOPLPPP
E round	LVPPOPPP
E rs	VKPPPPPP
E rutabaga	PNTPOPPP
E sabzi	RJOPUPPP
E saffola	LTPPPPPP
E saffron	LVQPMPPP
E sage	SKQPQPPP
E sahur	TLPPPPPP
E salad	OILO^PPP
E salted	OKQPVPPP
E sambal	OWQPIPPP
E san	SLPPQPPP
E sandwich	NLNPZPPP
E sardin	LSOPRPPP
E sauce	PNLOXPPP
E sauerkraut	MUSPLPPP
E sauteed	PTLPPPPP
E saw	ULPPOPPP
E sayur	PUOPLPPP
E schmear	UKPPPPPP
E scone	LSNPSPPP
E scoop	JMRPQRUP
E scooped	PQUPJPPP
E scroll	LTPPPPPP
E sea	PONPTPPP
E seafood	LUQPNPPP
E seared	LSPPRPPP
E seasoning	MNOPVPPP
E second	RMPPRPPP
E seed	UKLPTPPP
E served	TPPPNPPP
E serving	ONPPPVOP
E set	SMOPSPPP
E sev	ONWQLPPP
E shady	VKOPPPPP
E shake	PJMOZPPP
E shank	POKPVPPP
E shaved	OUPPMPPP
E shell	HPOSVPPP
E shio	PSSPKPPP
E shiro	PTPPLPPP
E shoot	NPPPSPPP
E short	WJOPPPPP
E shortcake	OPNPTPPP
E shot	RPOPWLNP
E side	LPOPQQRQ
E simmered	[ONPIPPP
E sixinch	OPOPLNWP
E skin	IPNPYPPP
E skinless	KPL]LPPP
E skinon	OOWPKPPP
E slaw	PNLPWPPP
E slice	JMOPURTO
E sliced	PSLORPPP
E small	RPOPISSQ
E smoked	LRQPQOPP
E smoothy	MOOPVPPP
E soaked	WPMPMPPP
E sos	MUOPOPPP
E soup	RLOPUPPP
E southern	LUPPPPPP
E spice	VLOPOPPP
E spiced	ULOPPPPP
E spicy	IOURRPPP
E splash	PPPPMWMP
E spray	VKOPPPPP
E squash	TKMPUPPP
E squeezed	WOMPNPPP
E squid	UKRPNPPP
E st	TNNPQPOP
E star	UNPPNPPP
E steamed	NUQPMPPP
E steaming	TLPPPPPP
E stew	NJOPYPPP
E still	XMMPNPPP
E stir	VPNPLPPP
E stomach	SOSPKPPP
E strip	NONPWRMO
E stroopwafel	IXPPPPPP
E stuffing	RSQPJPPP
E style	LOOPVPPP
E subway	GYPPPPPP
E sugar	TLKRSPPP
E sugarfree	IQVULPPP
E sunny	MVNPPPPP
E super	KSPPRPPP
E supper	VNPPLPPP
E surf	NSPPPPPP
E sweet	QOSOQOOO
E swordfish	KUPPPPPP
E syrup	PPKPVPPP
E t	TMPPPPPP
E tagliatelle	PKPPUPPP
E tahini	OUOPMPPP
E take	JSPPSPPP
E tall	MOOPMSUP
E tallboy	UMPPOPPP
E taro	QLSPPPPP
E tawa	LRPPSPPP
E teh	PTNPOPPP
E telur	PXNPKPPP
E temperature	MPPPSPPP
E that	VMPPMPPP
E thickened	VPNPLPPP
E thin	QPQPSMNP
E thing	RPPPOPPP
E til	UOPPNPPP
E tin	NMPPNTSP
E ting	LUOPPPPP
E to	SPOPPPOP
E toasted	MSOPQPPP
E toasty	POOPSPPP
E today	TOPPMPPP
E tomato	PTRQJPPP
E tomyam	PLVPMPPP
E tonic	PQLPTPPP
E too	UNPPNPPP
E top	HPPPYPPP
E topped	SPOPNPPP
E topping	HPRTRPPP
E tortilla	OKRQTPPP
E touch	UPOPQLOP
E trimmed	NPMPUPPP
E triple	KUPPPPPP
E tropical	MSPPPPPP
E tuna	MQRPPPPP
E turkish	MOOPUPPP
E twice	MTPPPPPP
E twining	LTPPPPPP
E type	IPPPWPPP
E tzatziki	OWOPKPPP
E ula	VKPPPPPP
E ultimate	NPPPRPPP
E uncooked	MOTPOPPP
E under	VOOPKPPP
E unsweetened	MOXQLPPP
E up	KOPPWOPP
E upper	LTPPPPPP
E vanilla	LORPUPPP
E varan	PSPPMPPP
E veal	NRPPPPPP
E vegan	JPRPUPPP
E vegetable	MQTPOPPP
E vegetarian	JTSPOPPP
E vermicelli	PKTPQPPP
E vibe	NPNPUPPP
E vinaigrette	PMQPRPPP
E vitagen	KUPPPPPP
E vrat	KUPPPPPP
E wafer	MWNPOPPP
E walnut	NQNOTPPP
E warm	UPNPOPPP
E was	XOOPKPPP
E water	QOOOSPPP
E weak	QQSPKPPP
E weighed	VOOPMPPP
E weight	TPPPLPPP
E wfh	UONPNPPP
E wheat	KSQPQPPP
E while	UPOPMPPP
E whipped	LSSRMPOP
E white	MRQPRPPP
E whiz	MPTPNPPP
E whole	QVQPNLPP
E wholefood	SLPPQPPP
E wholemeal	NUQOOOOO
E wild	NSPPOPPP
E wine	UNKPTPPP
E wing	VNMPPPPP
E wish	SOPPNPPP
E without	UOLPQPOP
E wiv	UOOPNPPP
E wonton	OMOPUPPP
E wrap	PLOQUPPP
E wrapped	UPOPMPPP
E wth	UMOPPPPP
E wu	OPUPMPPP
E y	VPKPOPPP
E yee	VOPPLPPP
E yerba	JTSPPPPP
E yoajung	TOPPMPPP
E yogurt	LOROTPPP
E yolk	OPPPRPPP
E youtiao	NWPPKPPP
E yum	WJOPPPPP
E zero	LRLPVPPP
E zi	VLOPOPPP
E トール	TOOPNPPP
E 上班摸	TLPPPPPP
E 冻柠茶	PVNPMPPP
E 嘴边肉	PUNPNPPP
E 夜	VJPPPPPP
E 天气好冷	TPPPMPPP
E 奇亚籽	NOVPMPPP
E 妈妈	TLPPPPPP
E 小龙虾	UKPPPPPP
E 昼	UKPPPPPP
E 烤茄子	PUPPLPPP
E 红烧肉	OTPPMPPP
E 蒸蛋	PSQPLPPP
E 黑	LTPPPPPP
E 빼고	UOPPMPPP
E 야식	SMPPPPPP
E# #02	YPPPRILP
E\$ #0.002	SPPPNPPP
E\$ #01	TPPPPNNP
E\$ #02	\\PPPPJKP
E\$ #03	YOPPOJNP
E\$ #04	ZOPPMNLP
E( #02	QPOPPJVP
E( #03	KMPPPWRP
E( #exactg	OPOPPKWO
E( 1%	OPMPUPPP
E( 2%	OPNPSPPP
E( burgerking	LOOPVPPP
E( carrot	PPNPSPPP
E( nonfat	OPMPUPPP
E) #exactg	PPPPPMSQ
E) #unitpiece	PPPPPPLU
E) , no	LPPPTPPP
E) , raw	OPLPVPPP
E) , washed	LPUPOPPP
E) milk	PLPPTPPP
E+ #03	OPPPPQPP
E+ bacon	PJRPTPPP
E+ hot	LTPPPPPP
E, #0/001/2	OOOPPVNP
E, #exactg	QOOPOLSS
E, #exactoz	OPOPPLWO
E, #unitcup	OOOPPP[I
E, #unitglass	OPPPPRLT
E, #unitslice	OOPPPMVO
E, #w0a	OPPPPSRM
E, #w0shared	OPOPPNOU
E, and a	IPPPOYOP
E, and edamame	PTLPPPPP
E, and vegetable	PHNPZPPP
E, at	KPUPPPPP
E, aunitbowl	MPPPOMUR
E, baked	SNTPKPPP
E, battered	PQLPTPPP
E, beet	PPMPTPPP
E, big	LROPOOSS
E, bit	TOOPMQPP
E, boiled	NQXPIPPP
E, broken	LPVPNPPP
E, brown	PNKPXPPP
E, butter	RKPPTPPP
E, caramel	TJSPOPPP
E, cheese	PLLPYPPP
E, chef	UONPNPPP
E, chocolate	PLPPTPPP
E, cinnamon	PMOPUPPP
E, coated	MPLPWPPP
E, coffee	PNUPNPPP
E, cold	UPOPLPPP
E, cream	VLOPPPPP
E, cubed	PPTPLPPP
E, curry	PLVPNPPP
E, cut	NPTPNPPP
E, decaf	ONNPWPOP
E, didnt	VMNPPPPP
E, diet	OQMPSPPP
E, dry	SSJPQPPP
E, earl	PMSPPPPP
E, egg	PQPPPPPP
E, fastfood	OPKPUPPP
E, fat	NPNPVPPP
E, filled	HOOP[PPP
E, finely	MPUPNPPP
E, fried	MM\\PJPPP
E, from	EPSPXPPP
E, fruit	PLMPWPPP
E, glutenfree	PPLPTPPP
E, glutinous	PLTPPPPP
E, grape	PKUPPPPP
E, grilled	NURPLPPP
E, halved	OPTPMPPP
E, ham	PRQPOPPP
E, handful	NOPPPTPP
E, homemade	QMJPYPPP
E, hulled	OPUPLPPP
E, in syrup	OMMPWPPP
E, individual	LPOPUPPP
E, ingredient	UPNPNPPP
E, large	NPNPTONS
E, leaf	OPWPKPPP
E, lean	OPWPKPPP
E, leftover	RPNPPPPP
E, lemon	POSPNPPP
E, lime	UJSPPPPP
E, long	LPPPUPPP
E, lowsalt	OPJPWPPP
E, lowsugar	PPIPWPPP
E, madewith cook	MPNPUPPP
E, madewith creamy	PPLPTPPP
E, madewith italian	POKPVPPP
E, madewith light	POKPXPPP
E, madewith nondairy	PPMPTPPP
E, madewith oil	PPLPUPPP
E, madewith water	PMJPZPPP
E, marble	OPLPUPPP
E, meat	NOKPXPPP
E, melted	OPVPKPPP
E, minced	OPUPLPPP
E, mini	OPUPPONP
E, moong	PRJPTPPP
E, no	MOOPWPPP
E, nonfat	ONNPUPPP
E, on a	VPPPPKPP
E, on wheat	OOKPWPPP
E, on white	POIPYPPP
E, papadum	PKUPPPPP
E, pastry	ONLPWPPP
E, pickle	PUMPNPPP
E, pistachio	PMTPOPPP
E, plain	TQQPKPPP
E, pork	PJTPSPPP
E, pot	OOQPMVOO
E, powder	OONPTPPP
E, pre	LPPPTPPP
E, protein	TQPPKPPP
E, pure	VOOPMPPP
E, quartered	PPTPLPPP
E, raw	POSPOPPP
E, ready	JOQPVPPP
E, red	OMNPVPPP
E, regular	MPVPOPOO
E, restaurant	KPHP^PPP
E, rice	PMVPNPPP
E, rinsed	NPWPKPPP
E, roasted	QOVPKPPP
E, roughly	LPVPNPPP
E, salt	ULOPPPPP
E, scrambled	PPMPTPPP
E, side	WQNPPLOO
E, simple	TPNPOPPP
E, skinless	NPMRTPPP
E, skinon	PPIRVPPP
E, sliced	TPRPJPPP
E, slit	NPSPPPPP
E, small	MOOOSNPT
E, soaked	MNYPLPPP
E, soft	PKUPPPPP
E, still	UPNPNPPP
E, sugar	PJOPWPPP
E, sugarfree	ORHPXPPP
E, super	TONPOPPP
E, sweetened	RPKPSPPP
E, t	PMOPTPPP
E, the #w1	WPPPOMNP
E, the beef	PLTPPPPP
E, the small	MPOPPOVO
E, then #exactg	OOPPPZIO
E, then a	TPPPPMPP
E, then chicken	PTMPOPPP
E, thin	NPRPUMOO
E, tiny	VPNPNOOP
E, toast	OWKPOPPP
E, toasted	OPYPIPPP
E, tomato	RSLPPPPP
E, torn	NPWPKPPP
E, trimmed	OPWPKPPP
E, vine	PPTPMPPP
E, wafer	POUPLPPP
E, wheat	OQTPMPPP
E, which	SPOPOPPP
E, whipped	LOUPPPPP
E, white	PLRPRPPP
E, whole	POUPRNNO
E, wholemeal	ONOPUPPP
E, with added	JNNPZPPP
E, with apple	PNOPTPPP
E, with bean	PMJPYPPP
E, with cheese	PJKP\\PPP
E, with chili	PLPPUPPP
E, with chocolate	PNMPUPPP
E, with corn	PLPPTPPP
E, with cream	PMNPVPPP
E, with dark	PMOPUPPP
E, with fat	ONMPWPPP
E, with fruit	PMNPUPPP
E, with gelatin	PNOPTPPP
E, with gravy	PMNPUPPP
E, with meat	ONKPXPPP
E, with no	TOPPMPPP
E, with nondairy	POLPWPPP
E, with noodle	PKOPWPPP
E, with pork	PRIPVPPP
E, with raisin	PLNPVPPP
E, with rice	POJPXPPP
E, with salt	NNOPVPPP
E, with sauce	PLOPUPPP
E, with shrimp	PPKPUPPP
E, with tomato	PLLPXPPP
E, with vegetable	PMLPWPPP
E, with whipped	PIOPZPPP
E, with yogurt	PLNPWPPP
E, zero	TOPPMPPP
E- #01	TPPPRIQP
E- energy	SPPPPOTK
E- sweet	OLVPOPPP
E. fried	PJVPPPPP
E/ masoor	PMOPTPPP
E: #0000	UOOOOOOO
E: #04	TOOOROOO
E: #05	TOPPOOPO
E: a	MPPPPTPP
E; #exactg	PPPPPVKP
E; chicken	PULPOPPP
E= #01	LPPPPTPP
E@ #03	WPPPPPIP
E_ キロ	SMPPPPPP
E_ 丝	MONPVPPP
E_ 公仔面	PMPPTPPP
E_ 味	NPLPWPPP
E_ 奶	LPOSRPPP
E_ 拌饭	PUPPKPPP
E_ 烩	MOOPUPPP
E_ 皮	MOPPUPPP
E_ 粉	NOPPTPPP
E_ 美乃滋	MPPSPPPP
E_ 花	MOPPTPPP
E_ 菜	LOQPUPPP
E_ 要	TPOMPPPP
E_ 走	UNOPNPPP
E_ 走葱	LOPWNPPP
E_ 里	UOOPMPPP
E_ 食べちゃった	UPPPLPPP
E_ 食咗	UOPPLPPP
E_ 馅	UONPNPPP
E_ 香	MOOSRPPP
E_ 상추	PPLPTPPP
Eand #01	LOOPOVRO
Eand #02	ROOOOVMO
Eand #04	POPPNUOP
Eand #exactg	OOPPOVNO
Eand #w0half	QPNPNWMO
Eand #w1	KRPPOTQP
Eand #w2	OOPOOUPP
Eand #w2a	OOPPOUOP
Eand #w3	NRPPLVOP
Eand a	QOOOMTPO
Eand apple	RJPPTPPP
Eand arugula	PMQPRPPP
Eand asize	OOPPOUOP
Eand aunitbit	TPPPPLPP
Eand aunitside	TPPPPLPP
Eand avocado	PJPPVPPP
Eand banana	UJQPQPPP
Eand chai	NVOPMPPP
Eand chinese	OMTPOPPP
Eand chip	PSSPLPPP
Eand cinnamon	PSNPOPPP
Eand coated	UPLPOPPP
Eand corn	PRNPQPPP
Eand cucumber	OPPPQPPP
Eand dahi	NXLPMPPP
Eand diet	OKOOZOOO
Eand egg	PNPPTPPP
Eand extra	ULMPSPPP
Eand flat	OUPPMPPP
Eand fried	SVIPNPPP
Eand fruit	OKQPUPPP
Eand fry	PXMPLPPP
Eand ginger	OKSPTPPP
Eand half	PONPTPPP
Eand ham	PKPPUPPP
Eand herb	PNLPVPPP
Eand hijiki	PUPPKPPP
Eand honey	QKNPVPPP
Eand hot	MWRPJPPP
Eand iced	QUPPJPPP
Eand latte	PVKPOPPP
Eand lettuce	RMQPPPPP
Eand maple	PMSPPPPP
Eand marmalade	PTPPMPPP
Eand ms	ONNPVPPP
Eand no	TPPPNPPP
Eand nut	PLQPTPPP
Eand onion	PJOPXPPP
Eand pickle	PKRPUPPP
Eand rice	OXOOLPPP
Eand roasted	PLPPUPPP
Eand rolled	TPNPOPPP
Eand salad	PSUPHPPP
Eand salty	OSMPRPPP
Eand sauce	POTPMPPP
Eand scallion	PMPPSPPP
Eand some	XMNPOPPP
Eand soup	OOVPMPPP
Eand sour	OIPSVPPP
Eand soy	PVOPLPPP
Eand spinach	PLPPTPPP
Eand stuffing	PKPPUPPP
Eand sugar	OSSQJPPP
Eand sweet	RTOPNOOO
Eand tartare	OSNPQPPP
Eand then #w0half	OPPPPXKP
Eand then #w1	JPPPPRUP
Eand toast	PXPPIPPP
Eand turf	MPPPTPPP
Eand unsweetened	PVLPNPPP
Eand white	OKRPUPPP
Eand 事给	VLOPPPPP
Ein #02	VPPPPLOP
Ein #unitbasket	VPPPPMNO
Ein #unitpot	TPPPPOON
Ein - #01	PPPPTMPP
Ein a	WPPPOLPP
Ein asize	VPPPPKPP
Ein batter	NLXPNPPP
Ein bed	SPPPPOPP
Ein beer	MNWPNPPP
Ein blanket	MONPWPPP
Ein broth	OKZPMPPP
Ein chicken	OONPTPPP
Ein chili	OLUPQPPP
Ein dashi	LOUPPPPP
Ein gravy	NOVPMPPP
Ein hot	QVKPOPPP
Ein jackson	SONPPPPP
Ein juice	OOUPMPPP
Ein milk	NLXPOPPP
Ein newton	VNNPNPPP
Ein orange	UOLPPPPP
Ein shell	KPWPOPPP
Ein sugar	NOUPNPPP
Ein syrup	OLXPMPPP
Ein the big	UPNPPONP
Ein the cab	UNMPPPPP
Ein tomato	NK]PKPPP
Ein water	OSUPJPPP
Ein white	PNTPOPPP
Emadewith #exactg	PPPPPTMP
Emadewith a	MPPPOUPP
Emadewith bramley	NOTPPPPP
Emadewith butter	PMVPLPPP
Emadewith buttermilk	PMUPOPPP
Emadewith chicken	PNTPNPPP
Emadewith cream	POVPLPPP
Emadewith mayonnaise	PMVPMPPP
Emadewith milk	PKXPNPPP
Emadewith oat	PNTPNPPP
Emadewith rice	PKVPOPPP
Emadewith smoked	PPRPOPPP
Emadewith up	VPLPMPPP
Emadewith water	SOUPIPPP
Emadewith whole	OMWPONPP
Eof #02	KXPPPLQP
Eof #04	MVPPONPP
Eof #exactg	OPPPPWKP
Eof a	\`PPPPAPP
Eof apple	UKPPPPPP
Eof avocado	OVLPPPPP
Eof baked	LTPPPPPP
Eof bar	PVPPPKPP
Eof boiled	KWNPPPPP
Eof braised	MUOPPPPP
Eof brewed	LTPPPPPP
Eof bright	XKOPOPPP
Eof broccoli	NLVPPPPP
Eof brown	NRQPPPPP
Eof buttery	UKPPPPPP
Eof cake	TOPOOPPP
Eof champagne	MSSPMPPP
Eof charred	VKPPPPPP
Eof chewy	UKPPPPPP
Eof chicken	NQSRLPPP
Eof chilled	VJPPPPPP
Eof chip	OTMPPPPP
Eof chunky	TLPPPPPP
Eof cinnamon	WIPPPPPP
Eof cold	\\FOPPPPP
Eof cooked	HYQPOPPP
Eof cool	UMOPPPPP
Eof country	NTOPPPPP
Eof creamy	WJPPOPPP
Eof crispy	XJNPPPPP
Eof crunchy	ZIOPOOPP
Eof custard	WIPPPPPP
Eof dense	UKPPPPPP
Eof egg	PQTPLPPP
Eof espresso	PJVPPPPP
Eof fluffy	TMPPPPPP
Eof french	MSPPPPPP
Eof garlicky	TLPPPPPP
Eof golden	ULPPPPPP
Eof grandma	HXPPPPPP
Eof grated	NSPPPPPP
Eof grilled	JXOPOPPP
Eof hearty	TLPPPPPP
Eof her	UKPPPPPP
Eof his	VKPPPPPP
Eof homemade	HXPPPPPP
Eof juicy	UKPPPPPP
Eof lager	PPTPLPPP
Eof lb	PTPPPLPP
Eof luscious	TLPPPPPP
Eof melted	LQTPPPPP
Eof mince	VOOMPPPP
Eof mixed	MUNPPPPP
Eof my	UKPPPPPP
Eof nutty	VKPPPPPP
Eof oat	PMTPPPPP
Eof parmesan	MVOOPPPP
Eof pea	POUPLPPP
Eof pepper	ZHNPPPPP
Eof pickled	OTLPPPPP
Eof pizza	MVMPPPPP
Eof plain	LVOPPPPP
Eof protein	SMPPPPPP
Eof raw	NUNPPPPP
Eof red	KVNPRPPP
Eof regular	PVOPQKOP
Eof rice	MTOROPPP
Eof roasted	KVPPPPPP
Eof romaine	PLTPPPPP
Eof ruby	WLOPNPPP
Eof shredded	OSNPPPPP
Eof shrimp	PNUPNPPP
Eof silky	VJPPPPPP
Eof sizzling	UMNPPPPP
Eof smoky	XIPPPPPP
Eof spicy	UKPPPPPP
Eof sticky	TISPPPPP
Eof sun	TMPPPPPP
Eof syrup	TLPPPPPP
Eof tangy	WKOPPPPP
Eof tender	WMMPPPPP
Eof the #02	VPPPPPLP
Eof the day	SPPPMPPP
Eof thin	STNPNMPP
Eof tomato	XKNPPPPP
Eof unsweetened	MVNPPPPP
Eof wholemeal	OPSPOOPP
Eof winter	MSPPPPPP
Eof zucchini	POVPKPPP
Eon #w1	LPPPOVOP
Eon a	SPPPTJOP
Eon aunitbed	UPPPSIPP
Eon bread	UOMPOPPP
Eon cucumber	PVLPOPPP
Eon horseback	MPPPTPPP
Eon mulberry	UMOPOPPP
Eon multigrain	NNUPPPPP
Eon rice	NRRPOPPP
Eon the cake	UONPNPPP
Eon the side	YOOPOMNO
Eon the subway	ZLOOMPOO
Eon the tube	SOOPOPPP
Eon thick	NPSPPPPP
Eon toast	MPMPWPPP
Eon toasted	OMVPOPPP
Eon top	VONPNPPP
Eon wholemeal	SMSPMPPP
Eor #w2	QMPPPOUP
Eor boiled	PPLPUPPP
Eor honey	PLPPTPPP
Eor not	MPPPSPPP
Eor pork	PNKPWPPP
Eso #03	KPPPPRTP
Eso #w0half	OPPPONQT
Eso fried	PLPPTPPP
Eso spicy	VPOPLPPP
Eso vanilla	UMPPOPPP
Ethe #w1	UPPPPOMP
Ethe anchovy	NPNTPPPP
Ethe bacon	RMMUOPPP
Ethe big	VNPPPNOP
Ethe bread	TOPNPPPP
Ethe broth	KOPWOPPP
Ethe bun	OPNTOPPP
Ethe cheese	MNMYOPPP
Ethe cherry	WLNPPPPP
Ethe crust	JPPWPPPP
Ethe garlic	UKPPPPPP
Ethe gravy	KRPSPPPP
Ethe hot	TOMPPPPP
Ethe icing	NSNRPPPP
Ethe lamb	VOKPPPPP
Ethe lasagna	ULOPPPPP
Ethe little	SPPPNNQP
Ethe milk	VNNOPPPP
Ethe noodle	VNLQOPPP
Ethe pasta	UMOOPPPP
Ethe pita	MMPWOPPP
Ethe skin	KPPVOPPP
Ethe small	NPPPONUP
Ethe vegetable	TQLPOPPP
Ethe water	UKPPPPPP
Ethen a	NPPPOTOP
Ewith #01	NOPPPVNP
Ewith #02	NOOPOYMP
Ewith #03	OOOPPVMP
Ewith #exactg	OOPPPWLP
Ewith #w1	MPOPPVOP
Ewith #w2a	OOPPPSOP
Ewith 2%	PUMPNPPP
Ewith a	KOOON[OO
Ewith all	LOVPOPPP
Ewith andouille	OMUPPPPP
Ewith anna	VMNPPPPP
Ewith aunitcup	MPPPPUOP
Ewith aunitpinch	UPPPPLPP
Ewith avocado	RUHPRPPP
Ewith bamboo	PUKPPPPP
Ewith basil	RISPSPPP
Ewith beef	ONTPPPPP
Ewith boiling	KOWPPPPP
Ewith bok	PTLPPPPP
Ewith bread	OMMPWPPP
Ewith breadcrumb	OLUPOPPP
Ewith bry	YJNPOPPP
Ewith butter	PYMPLPPP
Ewith cabbage	PJWPPPPP
Ewith candy	VMNPOPPP
Ewith caper	PKUPPPPP
Ewith chai	RKSPPPPP
Ewith chana	PLVPOPPP
Ewith cheese	OTOPOPPP
Ewith cherry	TTIPPPPP
Ewith chicken	OMVPNPPP
Ewith chili	OVMPOPPP
Ewith chunk	VPOPNNPP
Ewith chutney	OTNPPPPP
Ewith clam	PLSPRPPP
Ewith clementine	WKOPPPPP
Ewith consomme	OWLPOPPP
Ewith cooky	NWMPNPPP
Ewith cottage	PTLPPPPP
Ewith cracker	PWJPPPPP
Ewith cranberry	PLUPPPPP
Ewith cream	ORRPOPPP
Ewith currant	ONUPOPPP
Ewith curtido	LVOPPPPP
Ewith custard	MLXPOPPP
Ewith dahi	PWKPOPPP
Ewith demi	PKUPPPPP
Ewith diet	PJVPPPPP
Ewith dried	OKXPNPPP
Ewith extra	\\OHPOOPP
Ewith flatbread	PVJPPPPP
Ewith fried	PXLPMPPP
Ewith frite	OTMPPPPP
Ewith frozen	PSNPOPPP
Ewith fry	OYJPOPPP
Ewith garlic	OLWPNPPP
Ewith ghee	PVKPOPPP
Ewith ginger	UQKPOPPP
Ewith grated	PKUPPPPP
Ewith green	PVMPNPPP
Ewith gremolata	MUNPPPPP
Ewith grilled	PIXPPPPP
Ewith ground	NMSPRPPP
Ewith honey	NZJPOPPP
Ewith horseradish	ONUPOPPP
Ewith hot	NIXPQPPP
Ewith hummus	PORPPPPP
Ewith icecream	OVNPNPPP
Ewith icing	NMXPMPPP
Ewith item	NPOPOUPP
Ewith kat	UOMPPPPP
Ewith ketchup	OWLPNPPP
Ewith kraut	NLVPPPPP
Ewith leek	PMVPNPPP
Ewith lemon	OUMPOPPP
Ewith lemonade	PNVPLPPP
Ewith lettuce	PSOPOPPP
Ewith lime	OSNPOPPP
Ewith lot	VONPNPPP
Ewith lox	OVNPNPPP
Ewith mango	PVMPNPPP
Ewith meat	OONPUPPP
Ewith milk	NVQPLPPP
Ewith mixed	PLTPPPPP
Ewith mochi	TQKPPPPP
Ewith nonfat	OUQPKPPP
Ewith noodle	QPSPMPPP
Ewith oat	PWLPMPPP
Ewith or without	MPPPTPPP
Ewith orange	RKTPOPPP
Ewith pea	PTMPOPPP
Ewith peel	MPUPOPPP
Ewith pepper	OJUPQPPP
Ewith pickle	RIUPPPPP
Ewith pineapple	ONUPNPPP
Ewith pulled	PLTPPPPP
Ewith raisin	PKRPSPPP
Ewith raita	PPPPPPPP
Ewith ranch	PVJPOPPP
Ewith red	PNVPNPPP
Ewith saffron	TJSPOPPP
Ewith salad	PVLPNPPP
Ewith salmon	PMVPMPPP
Ewith sambal	PVKPOPPP
Ewith sambar	PTMPOPPP
Ewith sauerkraut	NVNPOPPP
Ewith sausage	OH[PNPPP
Ewith shaved	PKUPPPPP
Ewith small	NQLPPXNO
Ewith smoked	PKXPOPPP
Ewith soda	PJXPOPPP
Ewith soft	OMTPPPPP
Ewith sour	O\\LOKPPP
Ewith spicy	OUMPOPPP
Ewith spinach	PUMPNPPP
Ewith stone	NMVPOPPP
Ewith sweet	OXMPNPPP
Ewith syrup	OTLPRPPP
Ewith tajin	OUMPOPPP
Ewith tartare	OOTPOPPP
Ewith tarte	ONUPOPPP
Ewith tea	OTMPPPPP
Ewith the bill	WNMPOPPP
Ewith tinga	PLTPPPPP
Ewith tomato	PQMPSPPP
Ewith tsuyu	NTNPPPPP
Ewith turkey	PULPPPPP
Ewith udon	PUKPPPPP
Ewith vanilla	OSRPMPPP
Ewith vinaigrette	OWLPMPPP
Ewith water	ONYPKPPP
Ewith whipped	PVOOMOPP
Ewith white	PWNPLPPP
Ewith yogurt	OUOPNPPP
Ewith youtiao	PKUPPPPP
Ewith 椰果	PTMPOPPP
Ewith 珍珠	PULPOPPP
E¥ #05	VPOPNPNP
E¶ #02	[OPPOJNO
F#0,0005 	WMPPONPO
F#0.002 	WMOPOOOP
F#0.003 	XMOPONOO
F#0.004 	TOPPOOPP
F#0.03 	VOOOOOOO
F#0.04 	WNOPOOOP
F#0/001/2 	RONPOTOP
F#000 	TMOPNSPP
F#01 	LMNOO^NO
F#01 )	WOPPPJPP
F#01 ,	PPPPNLVP
F#01 .	WOPPPKPP
F#01 /	LPPPPTQP
F#01 :	XPPPPLLP
F#01 ^	QPPPPMRQ
F#01 in the	UPPPPNLP
F#01 with	QPPPOLTP
F#01 ¶	OPPPPNTP
F#01size 	NMOPOXOO
F#01size ^	OPPPONTP
F#02 	ONOON\\MO
F#02 (	OPPPONUP
F#02 )	YPPPPMLP
F#02 ,	TOPPOJUP
F#02 , with	OPPPPLVP
F#02 -	XPPPOMMP
F#02 .	WOPPONNP
F#02 ^	POOPOMTR
F#02 in -	MPPPYOKP
F#02 of	JPPPPUSP
F#02 with	LPOPNL[P
F#02size 	NMOPOXOP
F#02size ^	OPOPNNVP
F#03 	POOOPYJO
F#03 ,	QPPPOKVP
F#03 :	]OPPOHNP
F#03 and	UPPPOMPP
F#03 with	OPPPOLWP
F#04 -	LPOPVOOP
F#04 :	\\MPPOKOP
F#05 _	JRPPOPPV
F#exactg 	SOOOP[GO
F#exactg ) ,	OPPPPMUP
F#exactg +	OPPPOLWO
F#exactg ,	OPPPOJWR
F#exactg , then	OPPPOMWO
F#exactg ;	PPPPOMUO
F#exactg ^	OOOPPKQV
F#exactg and	OPPPONVN
F#exactg of	IOOOPaIO
F#exactg ¶	PPPPOIZO
F#exactg ¶ -	PPPPPLTP
F#exactkg ,	UPPPPKQP
F#exactmg 	XPPPPKNP
F#exactml 	OOOONXOO
F#exactml ^	LPPPOOXO
F#exactoz 	OOOOOVPO
F#exactoz ^	OPPPPOUO
F#unitbite ^	WPPPPNLO
F#unitbite of	HNPPP\\NP
F#unitblock 	TPPPPJSP
F#unitbowl ^	PPPPPOMU
F#unitclove 	PVPPPJPP
F#unitcup 	QRNONXIP
F#unitcup of	LNOOO_KN
F#unitcup ¶	PPPPPNTP
F#unitglass 	NOPPOUPO
F#unititem 	POPPPHZP
F#unititem ^	MPPPPPWM
F#unititem _	SOPPPWGP
F#unititem and	PPPPPKUP
F#unitpack of	OMPPPVMP
F#unitpiece ^	RPOPONMT
F#unitpiece of	NOPPPWMP
F#unitplate 	NOPPPLXP
F#unitpot 	SUPPPIPP
F#unitpot ^	SPPPPOLR
F#unitpump 	PTSPONLP
F#unitscoop 	PPOPPYIP
F#unitscoop ^	PPPPPPTM
F#unitserving 	PPPPPMTP
F#unitserving ^	NPPPPPUM
F#unitserving _	PPPPPWJP
F#unitshot 	PSUPPOJP
F#unitside ^	NPPPPWMO
F#unitslice ,	SPPPPLQP
F#unitslice ^	OPPPPNSR
F#unitslice of	POOOPWLO
F#unittablespoon 	ONOPOWNP
F#unittablespoon ^	OPPPPLWO
F#unitteaspoon 	OOOPOWLP
F#unitteaspoon ^	OPPPPLWO
F#unittin of	OPPPPVMP
F#w0a 	QMQPPUOM
F#w0half 	TOPOPWJM
F#w0half ,	OPOPPLXO
F#w0half , and	OPPPPNTP
F#w0half ^	OOOPPNTQ
F#w0half _	OSRPOLRO
F#w0half and	OPOPOMUQ
F#w0half of	KOOPOVMV
F#w0half with	NPOPRNWM
F#w0shared 	KOOPPXNQ
F#w0shared ,	PPPPPOLU
F#w0shared ^	PPPPOPLW
F#w0shared with	OPPPOOMW
F#w0sizehalf 	NMOOMVUO
F#w0split 	KNQPOTNU
F#w0split with	PPOPOPLV
F#w0three 	USOPPLOO
F#w0three of	NPPPPPSO
F#w1 	LMNOQ]NN
F#w1 ,	WPPPPKNP
F#w1 in the	WPPPPPJP
F#w1 of the	TOPPOMQP
F#w1 with	TQOPNJSP
F#w1size 	MNOONXPO
F#w2 	NPNNPXLP
F#w2 ,	XOPPPJPP
F#w2 ^	QOOPNNUQ
F#w2 _	MTSPQIRP
F#w2 and	UPPPOONP
F#w2 of	QJPPOTRP
F#w2 with	OOPPNMYP
F#w2a 	OMOONXPO
F#w2few 	PNPPNVOP
F#w2size 	MNOOOVRO
F#w3 	SLNNO[LN
F#w3 _	OTPPNJWP
F#w3 and	MMPOSUOP
F#w4 	YMNONRNO
F196 	PLNSSPPP
F20% 	UMPPNPPP
F3% 	UNPPMPPP
F30% 	RMUPMPPP
F5 	VKOPPPPP
F9% 	ROKPTPPP
Fa 	TLNNNXON
Fa ^	MPPPROSP
Fa so	UPPPPMOP
Fa with	NOPPTIUP
Faam 	TJPPSPPP
Fabacus 	KSPPRPPP
Fabout 	VOOPNPPP
Fadded 	JNMSYPPP
Fadded ^	TPPPMPPP
Faexactoz of	MOPOOXOO
Fafter 	RTNPMPPP
Fafternoon 	UKPPPPPP
Faged 	LUPPPPPP
Fair 	I\\QPLOPP
Faka 	YONPKPPP
Fall the	OOUPMPPP
Falmond 	MQUOPOOO
Falmond ,	OUMQOPPP
Faloe 	PTLPPPPP
Faloo 	OWNPLPPP
Falso 	TONPNPPP
Famericano ^	NTOPOPPP
Famul 	IYOPOPPP
Fanchovy ^	NOPTPPPP
Fanimal 	LSQPQPPP
Fanko 	QNTPNPPP
Fapple ^	OTMPPPPP
Fapple of	VMNPPPPP
Faround 	VPOPKPPP
Farroz 	PTPPMPPP
Farugula 	PTLPPPPP
Fas 	VOOPLPPP
Fasam 	NONPTPPP
Fasize 	RLNONWPO
Fasparagus and	PTNPOPPP
Fat 	TOSPKPPP
Fat the	VOOPLPPP
Fate 	ZNMPLPPP
Faunitbed of	WPPPPJPP
Faunitbit 	XPPPPIOP
Faunitbowl of	MOPPPYLO
Faunitcan of	JOPPPXOP
Faunitcup ,	TPPPPKOR
Faunitcup of	OOOOO[KO
Faunitfootlong 	NVPPPKPP
Faunitglass of	MOPPPZLP
Faunithandful of	LOOOOZMO
Faunitladle of	NPPPOTOP
Faunitmatchbox 	MPPPPTOP
Faunitpacket of	KPPPPWOP
Faunitpiece ^	NPPPPPSP
Faunitpinch of	TPPPPMPP
Faunitpint of	LOPPPVPP
Faunitplate ^	OPPPPPKV
Faunitportion 	SPPPPIUP
Faunitscoop of	LPOPOWOP
Faunitshot of	KPPPOVPP
Faunitside ^	SPPPPPNN
Faunitside of	WPPPPJPP
Faunitslice of	NOOOOZLO
Faunitspoon ^	WOPPPLOP
Faunitspoon of	MOPPOVPP
Faunittablespoon of	LOPPPVOP
Faunitteaspoon of	MPPPPVOP
Faussy 	VPLPNPPP
Fautumn 	JSTPPPPP
Favocado 	PNLPVPPP
Favocado ^	ORTOLPPP
Favocado and	OWNPMPPP
Fayam 	NWOPLPPP
Fb 	RPOPOPPP
Fbaby 	UPMQMPPP
Fbacon 	QJPPUPPP
Fbacon and	LVNPPPPP
Fbag of	LNPPPXOP
Fbagel ^	QNMPTPPP
Fbagel with	LTOPQPPP
Fbagged 	LWPPNPPP
Fbak 	OMOPVPPP
Fbaked 	OTMOROOP
Fbaked ,	NNXPLPPP
Fbaked ^	UOMPOPPP
Fbaked in	YLMPOPPP
Fbakery ^	TOLPRPPP
Fbakewell 	POUPLPPP
Fbamboo 	NSSPLPPP
Fbanana ,	RNTPMPPP
Fbanana ^	QUNPLPPP
Fbangkit ^	MOOPTPPP
Fbar 	PTOPTKOP
Fbar ^	PPPPVPJP
Fbara with	PNSPOPPP
Fbarista ^	LPTPPPPP
Fbarley 	RMUPLPPP
Fbase 	UPNPMPPP
Fbase of	VPLPNPPP
Fbased 	MOPPUPPP
Fbasil 	ROMPSPPP
Fbasil ^	ORTPLPPP
Fbasil and	SLRPOPPP
Fbatata 	PMSPPPPP
Fbatch 	VNOPLPPP
Fbattered ,	PPMPTPPP
Fbattered ^	NPYPJPPP
Fbean ^	SPMOQPPP
Fbeansprout 	PVNPLPPP
Fbechamel ^	POUPLPPP
Fbed ^	WOOPNONP
Fbeef 	KQWPNPPP
Fbeef , and	PPLPTPPP
Fbeef , with	PPMPSPPP
Fbeef with	WJPPPPPP
Fbeen 	JOSPSPPP
Fbefore 	UPOPLPPP
Fbegedil ^	PTNPNPPP
Fbelgian 	JRTPPPPP
Fbenedict 	VKOPPPPP
Fberry and	PSOPNPPP
Fbesan and	TKRPOPPP
Fbeside 	UPOPLPPP
Fbetween 	XOOPJPPP
Fbfast 	TLPPPPPP
Fbhaat 	PTPPLPPP
Fbig 	TNOOPLUP
Fbiscuit 	MPTPOPPP
Fbiscuit ,	UNMPPPPP
Fbiscuit ^	UMMOSPPP
Fbit 	XPPPMNOP
Fblack 	MRSPPOOO
Fblack ^	OPSPOPPP
Fblanched 	OTLPPPPP
Fblanched ^	OPUPLPPP
Fblueberry 	QPQPOPPP
Fbodega 	LTPPPPPP
Fboiled 	PSPPNPPP
Fboiled a	OTNPOPPP
Fboiled with	UOLPPPPP
Fbone in	HSUPPPPP
Fboston 	ONTPOPPP
Fbourke 	LTPPPPPP
Fbowl 	SPOOSNPN
Fbowl of	JLOPO^OO
Fbowl with	SNOPVLOO
Fbrain 	TNOPPPPP
Fbraised 	LVQPNPPP
Fbraised in	UPMPOPPP
Fbrand 	JSPPSPPP
Fbread and	TJSPPPPP
Fbreaded 	MQVPLPPP
Fbreakfast and	MPPPTPPP
Fbrewed 	UPNPMPPP
Fbrewed ,	KPOPWPPP
Fbrewed with	VPNPMPPP
Fbrickfield ^	UPPPLPPP
Fbrine ^	NPNPTPPP
Fbrioch ^	PLQPSPPP
Fbrisket 	OQSPMPPP
Fbroccoli 	NOUPOPPP
Fbroccoli and	PVMPNPPP
Fbroken 	LRSPOPPP
Fbroth 	NOLRTPPP
Fbrowny ^	OPLPUPPP
Fbry 	UNLPRPPP
Fbry and	WIQPPPPP
Fbuckwheat 	NNVPOPPP
Fbuffet ^	NPPPSPPP
Fbuilt on	TPOPMPPP
Fbulgogi ^	PLUPOPPP
Fbun ^	OKTOTPPP
Fbun in the	ULPPOPPP
Fburdock ^	OPSPNPPP
Fburger and	TNNPQPPP
Fbutter or	PMOPUPPP
Fbuttered ^	MYKPOPPP
Fbuttermilk ^	MURPLPPP
Fbuttery 	VKPPPPPP
Fby the	YNOPJPPP
Fcab ^	VMMPOPPP
Fcake ^	SMNOTPPP
Fcalamari 	KVOPPPPP
Fcalcium 	NOMPVPPP
Fcampari 	OSSPKPPP
Fcan 	WNOPTMMP
Fcan ^	RPPPKPTP
Fcan of	KNPPPXPP
Fcandied 	MNVPOPPP
Fcandy and	ULNPQPPP
Fcanned 	MUTPLOPP
Fcanned or	PPKPVPPP
Fcaper and	PLTPPPPP
Fcappuccino 	MTPPPPPP
Fcaramelised 	TKPPQPPP
Fcarrot 	OTPPMPPP
Fcarrot ,	OLTPQPPP
Fcarrot and	SNQPOPPP
Fcarrot or	PPMPTPPP
Fcashew ^	NSMPSPPP
Fcashew and	PMTPPPPP
Fcasserole 	MLSPSPPP
Fchaa ^	PVLPNPPP
Fcham 	PSMPPPPP
Fcharred 	SMRPOPPP
Fchawanmushi ^	PUMPNPPP
Fcheese and	OVOPMPPP
Fcheesecake 	MRPPQPPP
Fcherry on	WKOPPPPP
Fchewy 	TJRPPPPP
Fchicken 	NTROPOOO
Fchicken +	PPKPUPPP
Fchicken ,	RNQOPPPP
Fchicken , and	PNMPVPPP
Fchicken ^	QLTROPPP
Fchicken _	NRMPSPPP
Fchili 	UNPOPPPP
Fchilled 	VKPPPPPP
Fchip and	QZGPPPPP
Fchippy 	KUPPPPPP
Fchoi 	NUNPOPPP
Fchojang ^	LNWPPPPP
Fchopped ^	NPUPNPPP
Fchunk ^	OPPPUPLP
Fchunk of	VPOPNNPP
Fchunky 	TLPPPPPP
Fcinnamon 	SMPPPPPP
Fcinnamon ^	PXLPMPPP
Fcitrus 	QNLPUPPP
Fclam and	PORPPPPP
Fclassic 	TLOPQPPP
Fcleaned ^	MPUPNPPP
Fclear 	MSSPNPPP
Fclotted 	PVPPKPPP
Fcloud 	SMPPPPPP
Fcoated ,	MPOPUPPP
Fcoated ^	LPMPWPPP
Fcoated in	\\OKPJPPP
Fcoating 	NPMPUPPP
Fcob 	ONNPVPPP
Fcoco and	VJPPPPPP
Fcocoa 	TMQPNPPP
Fcoconut ^	PQSPMPPP
Fcoffee 	YJQOMPPP
Fcoke ^	PKPPVPPP
Fcola ^	PMUPNPPP
Fcold 	VNOPOPPP
Fcold _	NUNPOPPP
Fcombo 	JTPPSPPP
Fcombo ^	KOPPVPPP
Fcomfort 	VNNPNPPP
Fcon 	UPOPLPPP
Fcone 	LSNPSPPP
Fconference 	MTPPPPPP
Fconsomme ^	OTNPPPPP
Fcook in	MPNPUPPP
Fcooked ,	NOVPOPPP
Fcooked , with	NOLPWPPP
Fcooked in	_OHPKPPP
Fcooking 	OOMPVOPP
Fcooky ,	JWOPPPPP
Fcooky ^	TPONPPPP
Fcool 	YLMPNPPP
Fcorn ,	NLSPSPPP
Fcorn and	PMYPKPPP
Fcorn on the	PWJPPPPP
Fcostco 	SOOPOPPP
Fcotton 	SKOPSPPP
Fcovered 	JPPPXPPP
Fcovered in	VPOPLPPP
Fcracked 	VMPPNPPP
Fcracker and	OVIPRPPP
Fcrackling 	TOMPOPPP
Fcranberry and	TLPPQPPP
Fcrazy 	LRUPNPPP
Fcream 	QNOOUOOO
Fcream and	NRRRMPPP
Fcream of	LSPPRPPP
Fcream of the	WLNPOPPP
Fcream or	OKNQVPPP
Fcreamer and	PTLPPPPP
Fcreaming 	LOVPOPPP
Fcreamy 	TKPPRPPP
Fcreme 	PMRPRPPP
Fcrinkle 	NVNPOPPP
Fcrisp 	WLPPOOOP
Fcrisp ^	MQPPTPOP
Fcrispy 	NLQPTPPP
Fcroissant 	PVKPOPPP
Fcroissant ,	QMVPMPPP
Fcroissant ^	MOPPUPPP
Fcrumbled ^	NOVPMPPP
Fcrunchy 	ZMNONOPO
Fcrushed 	NSSPNPPP
Fcu 	LTPPPPPP
Fcubed ^	OPUPLPPP
Fcucumber 	OQMPTPPP
Fcucumber and	LVPPOPPP
Fcup 	LSNPVQMO
Fcup ^	PPPPRPNQ
Fcup of	PMPPOUPP
Fcupcake so	KUPPPPPP
Fcurd 	PLOPUPPP
Fcurd ^	NUPPNPPP
Fcured in	UPNPNPPP
Fcurry ^	PNMPVPPP
Fcustard 	VLPPNPPP
Fcut 	JQVPPPPP
Fcutlet 	OPKPVPPP
Fcutting 	VMOPOPPP
Fdabba 	TLPPPPPP
Fdal ,	PNSPPPPP
Fdal ^	MVOPNPPP
Fdarjeeling ^	LVOPOPPP
Fdashi ^	LOUPPPPP
Fday 	KNUPSPPP
Fdeep 	UIPPRPPP
Fdemi 	PKSPRPPP
Fdense 	UKPPPPPP
Fdevil 	JTPPRPPP
Fdiced ^	OPTPNPPP
Fdidnt 	\\LLOMPOO
Fdiluted with	VPPPKPPP
Fdinner ^	UPOPNPPP
Fdip 	RKPPSPPP
Fdip ^	QMNPTPPP
Fdipped in	YONPKPPP
Fdogfish 	LTPPPPPP
Fdomino 	LUPPPPPP
Fdouble 	MOTOROPP
Fdouble ,	KVPPPPPP
Fdough 	OTLORPPP
Fdr 	SONPPPPP
Fdragon 	MVPPMPPP
Fdrained ^	MOUPOPPP
Fdrawn 	KVPPPPPP
Fdream of	UKPPPPPP
Fdressing ^	NOPOUPPP
Fdried 	KRRPSPPP
Fdried ,	OPSPOPPP
Fdried ^	OOUPMPPP
Fdrink 	LPPPUPPP
Fdrink , with	IPOPXPPP
Fdrink ^	MPPPSPPP
Fdripping with	TPPPMPPP
Fdrop 	PPPPUONP
Fdrumstick and	PMMPWPPP
Fdry 	ISRPSPPP
Fdry ,	OPRPOPPP
Fdry ^	SOSPLPPP
Fdry and	PPTPMPPP
Fdry with	SPQPLPPP
Fdumpling 	QOKPUPPP
Fdumpling and	QQNPPPPP
Fdurian ^	PKOPWPPP
Fduring the	SPPPMPPP
Feat 	MSPPQPPP
Fedamame and	OTOPNPPP
Feel on	MPVPNPPP
Fegg ,	NOPRRPPP
Fegg and	QVQPJPPP
Fegg in	XMKMRPPP
Fegg on	ULNPQPPP
Feggplant 	RLUPNPPP
Felevense 	UKPPPPPP
Fenergy ^	OOOONOTT
Fenrobed in	XNOPKPPP
Fextra 	\\LLOOOOO
Ffarmer 	KRTPPPPP
Ffastfood ,	PPKPUPPP
Ffat 	TMOQPPPP
Ffat ^	NNMRVPPP
Ffen 	PPNPSPPP
Ffeta 	OPKPVPPP
Ffeta and	PVLPOPPP
Ffiber 	KUPPPPPP
Fficelle ^	MOPPTPPP
Ffilled 	HPPPXPPP
Ffilled ,	IPPPWPPP
Ffilled ^	KPPPVPPP
Ffilled with	]NNPIPOP
Ffillet 	NQTPQNOP
Ffillet ,	OTQPPLPP
Ffillet of	NLPPPVPP
Ffilling and	TPPPLPPP
Ffilo 	MPTPOPPP
Ffinely 	LQVPNPPP
Ffish 	NQLOVPPP
Ffish ,	PSTPIPPP
Ffish ^	PMOPTPPP
Ffishcake and	PJWPOPPP
Fflaked 	PVMPMPPP
Fflaky 	UJRPPPPP
Fflapjack 	KUPPPPPP
Fflatbread and	PUKPPPPP
Fflavored 	KRLPXPPP
Fflavored ,	NPNPUPPP
Fflavored ^	YPJPMPPP
Fflaxseed 	PUOPMPPP
Fflour 	PKUPPPPP
Ffluffy 	XIPPPPPP
Ffood 	MNPPVPPP
Ffor 	YOOPJPPP
Ffortune 	KWOPPPPP
Ffragrant 	TLPPPPPP
Ffrappuccino ^	PMPPTPPP
Ffree 	WHOPRPPP
Ffresh 	QOSPNOPP
Ffresh ^	PPKPUPPP
Ffried 	KVOQSOOO
Ffried ^	XPLPMPPP
Ffried _	NOMPVPPP
Ffried in	UOQPLPPP
Ffrite 	OUPPLPPP
Ffrm 	VONPNPPP
Ffrom the	^OOPEPPP
Ffrosted 	KVRPNPPP
Ffrosted ^	MPNPUPPP
Ffrothy 	WJPPPPPP
Ffrozen 	NRROPOOP
Ffruit or	PMNPUPPP
Ffry and	RUJPOPPP
Ffudge 	SLMPTPPP
Ffudgy 	TLPPPPPP
Ffull of	XMOPLPPP
Fgalbi ^	SRLPOPPP
Fganach ^	OPMPTPPP
Fgao 	OPUPLPPP
Fgao ^	KPOPVPPP
Fgaram 	VMPPMPPP
Fgarden 	LWMPRPOP
Fgarlic and	PMUPOPPP
Fgarlicky 	TLPPPPPP
Fgate 	VNOPNPPP
Fgelatin 	PMOPTPPP
Fgelato ^	NMRPSPPP
Fgeorgia 	TONPNPPP
Fgeotjeori ^	NTOPNPPP
Fgiant 	PWPPOLPP
Fgim ^	PTNPNPPP
Fgin and	PNNPUPPP
Fginger 	NROPQPPP
Fginger and	TJRPPPPP
Fgingerbread 	LTPPPPPP
Fgirl 	UMPPPPPP
Fglass of	MSOPPSOP
Fglenfiddich 	JVPPPPPP
Fglutinous 	PLTPPPPP
Fgnocchi ^	PLPPTPPP
Fgochujang ^	PMUPNPPP
Fgolden 	TNPQNPPP
Fgomen ^	NVPPMPPP
Fgooey 	UKPPPPPP
Fgot 	TNOPOPPP
Fgraham 	PJTPSPPP
Fgrande 	NOPPOVOP
Fgrande ^	OPNPNOWO
Fgranola 	LWORNPPP
Fgranola ^	PSMQOPPP
Fgranola and	QNQPPPPP
Fgranule ^	OPNPTPPP
Fgrapefruit 	ONUPNPPP
Fgrated ^	OOTPNPPP
Fgravy ,	NQMPTPPP
Fgravy ^	OPMQSPPP
Fgreek 	MTSPNPPP
Fgreen ^	OUPPMPPP
Fgreen and	PSKPSPPP
Fgrilled 	KUTONPPP
Fgrilled with	WOKPOPPP
Fgruyere 	ONNPUPPP
Fgujju 	LTPPPPPP
Fgula 	OLUPPPPP
Fgummy 	SMNPRPPP
Fhad 	YNOPLPPP
Fhalf 	VKPPOPPP
Fhalf ^	PONPSPPP
Fhalfsugar ^	NPSPPPPP
Fham and	MPVOOOPP
Fhandful 	OPPPLVOP
Fhandful of	LOPPPUPP
Fhangover 	VPMPMPPP
Fhannah ^	UMNPPPPP
Fharmless 	MTPPPPPP
Fhas 	VONPMPPP
Fheaped with	VPPPNPMP
Fher 	WKPPOPPP
Fherb 	SLRPPPPP
Fhigh 	OPOPUOPP
Fhijiki 	PUOPMPPP
Fhis 	WJPPOPPP
Fhl 	NTOPPPPP
Fhoisin ^	PTPPLPPP
Fhokkaido 	KSPPRPPP
Fhollandaise ^	MPUPOPPP
Fholy 	MOUPPPPP
Fhome 	NWPPNOPP
Fhomemade ^	NOLPXPPP
Fhomemade _	VJPPPPPP
Fhoney 	SKOPTOPP
Fhoney and	PRRPMPPP
Fhong 	MVOPOPPP
Fhot _	NVOPMPPP
Fhotdog 	TJQORPPP
Fhotdog on the	KUPPPPPP
Fhotel 	TLPPPPPP
Fhotplate 	PTOPMPPP
Fhour 	JRPPTPPP
Fhummus ^	PVOPLPPP
Fhummus and	LWNPOPPP
Fi 	WNOOOOPP
Fice 	TMMPSPPP
Ficecream ^	ORPQNPPP
Ficed 	LRRPQPPP
Ficed ,	MNWPNPPP
Ficed _	OWMPNPPP
Ficed with	WNONOPPP
Ficing 	LSSPNPPP
Ficing ^	MLSRRPPP
Ficing on the	UNNPPPPP
Fie 	VNOPMPPP
Finch 	LNPPVPPP
Fincl 	WOOPLPPP
Findividual ^	NPOPTPPP
Fingredient 	TOLPRPPP
Finnocent 	KVSPNPPP
Finside 	KVPPPPPP
Finside ^	XOOPJPPP
Finstant 	LTOPRPPP
Fitalian 	NQNPSPPP
Fitem 	RPOPMTNP
Fits 	WOOPMPPP
Fjacket 	OMOPVPPP
Fjackson 	SONPPPPP
Fjaggery ^	PLTPPPPP
Fjalapeno ^	MLPSSPPP
Fjam ,	PVPPKPPP
Fjam on the	TLPPPPPP
Fjeera 	OULPPPPP
Fjeonju 	KQTPPPPP
Fjerseymike 	WIPPPPPP
Fjo 	WLOPOPPP
Fjuice 	VNNOPPPP
Fjuice ^	PKQSQPPP
Fjuicy 	YHOPPPPP
Fjumbo 	PTQPPKPP
Fjust 	WNNPNPPP
Fkadala 	PTPPLPPP
Fkale 	TRLPNPPP
Fkale ,	ONUPNPPP
Fkale and	QJVPOPPP
Fkat ,	UOMPPPPP
Fkaya 	OPSPNPPP
Fkcal ^	XLNPNPPP
Fkebab 	VMNPPPPP
Fkena 	SMPPPPPP
Fkettle 	NVOPMPPP
Fkey 	NOUPNPPP
Fkimchi 	QTQPJPPP
Fkimchi ^	PRJPTPPP
Fkinako ^	OTQPLPPP
Fkind ,	VPPPJPPP
Fkingfish 	MNUPOPPP
Fkiwi and	PPTPLPPP
Fkm 	UNPPNPPP
Fkomatsuna 	LUQPNPPP
Fkonbini 	KUPPPPPP
Fkopi 	QUMPMPPP
Fkoppepan ^	PMOPTPPP
Fkorean 	OXMPLPPP
Fkuah 	PVMPNPPP
Fkuromitsu ^	MSRPOPPP
Fl :	WOPPPLOP
Fl ^	PPPPLPUP
Flap 	QKUPOPPP
Flard ^	LSQQOPPP
Flarge 	LTNPNORR
Flarge ^	NPSPMPPR
Flast 	TNOPOPPP
Flatte ^	OSLPRPPP
Flavender 	RLPPSPPP
Flayer 	JOOPXPPP
Flayer of	YOLPMPPP
Flayered with	WOOPLPPP
Flayover in	TLPPPPPP
Flb 	PUPPPKPP
Fleaf 	RQUPMNNP
Fleaf ^	NVOPRPMO
Flean ,	PPTPLPPP
Fleek 	RINPWPPP
Fleftover 	]IKPOPPP
Flemon 	QPRPNPPP
Flemon and	QQQPMPPP
Flemonade ^	PKTOSPPP
Fless 	JPZPMPPP
Flettuce ^	SLPPQPPP
Flevel 	SOUPOMMP
Flife 	UMOPPPPP
Flight ,	TMOPQPPP
Flight or	OPKPWPPP
Flightly 	KQQPSPPP
Flime and	PTPPLPPP
Flittle 	VNRONONO
Floaded 	MSOPQPPP
Floaded with	UONPNPPP
Floaf 	OPOPRPPP
Flobster 	PKOPVPPP
Flol ^	TPPPMPPP
Flondi ^	LVPPOPPP
Flong 	JRSPQPPP
Flot of	YOKPNPPP
Flotus 	QMUPNPPP
Flouisa 	KUPPPPPP
Flowfat 	JTTPNPPP
Flowfat (	PPKPUPPP
Flowsalt ,	PPLPUPPP
Flowsalt ^	PPMPTPPP
Flowsugar 	MQSPQPPP
Flox 	OUNPOPPP
Flunch 	TMOPQPPP
Fluscious 	TLPPPPPP
Fm 	WNNPNPPP
Fm ^	WPMPLPPP
Fmac and	PTOPMPPP
Fmachine 	JVPPPPPP
Fmackerel 	PPUPLPPP
Fmacro ^	UOOOPPOP
Fmade with	TPOPNPPP
Fmadeleine 	VJPPPPPP
Fmandarin 	OUNPNPPP
Fmango 	NRRPPPPP
Fmango ,	OKUPPPPP
Fmango ^	PONPTPPP
Fmango and	OPRPOPPP
Fmanner 	LUPPPPPP
Fmaple ^	PMSPPPPP
Fmarble 	OMQPSPPP
Fmargarine ^	PMNPVPPP
Fmargherita ^	PLSPQPPP
Fmarigold 	LTPPPPPP
Fmarinara 	PWNPLPPP
Fmarinated in	VPKPOPPP
Fmarmalade ^	NVPPMPPP
Fmarmite ^	PUPPLPPP
Fmasala and	PPJPVPPP
Fmash and	MTMPRPPP
Fmashed 	TTKPNPPP
Fmashed ^	OPTPNPPP
Fmasin 	PONPSPPP
Fmata 	NVOPLPPP
Fmatar 	NOOPTPPP
Fmatcha ,	RKVPMPPP
Fmattha ^	PULPOPPP
Fmatzo 	ONVPMPPP
Fmayonnaise 	POKPVPPP
Fmayonnaise ^	OLPSSPPP
Fmeal 	VLOPPPPP
Fmeal ^	MPPPTPPP
Fmeal with	JPPPVPPP
Fmeat ,	PPKPVPPP
Fmeat and	NQNPTPPP
Fmedium 	MOQPPTOO
Fmedium ^	OPOPLPXP
Fmedium with	PPWPNOLP
Fmei 	UPNPMPPP
Fmelon 	RJWPNPPP
Fmexican 	NULPQPPP
Fmicrowave 	KTPPSPPP
Fmilk ,	ORMPSPPP
Fmince ^	WONMPPPP
Fminced 	LQVPOOPP
Fmini 	KWNOQORO
Fminus the	YOMPLPPP
Fminute 	ISPPTPPP
Fmiso and	PMSPPPPP
Fmix 	NOOPVPPP
Fmixed ^	VPLPNPPP
Fmomo 	POSPNPPP
Fmomo and	VKOPPPPP
Fmon 	TLPPPPPP
Fmoong 	OQTPMPPP
Fmore 	RLTPOPPP
Fmountain 	OPLPVPPP
Fmr 	ULOPPPPP
Fmrs 	WKOPPPPP
Fmtr 	LTPPPPPP
Fmuffin 	TMMPRPPP
Fmug 	MWPPQLPP
Fmug of	OLPPPUPP
Fmugful of	ULPPPPPP
Fmulberry 	UMOPOPPP
Fmum 	ULPPPPPP
Fmunchy 	TLPPPPPP
Fmushy 	PTMPPPPP
Fmussel 	PMTPOPPP
Fmustard 	RSMPNPPP
Fmustard and	PLUPPPPP
Fmutton 	SNTPLPPP
Fmutton and	PKPPTPPP
Fmy 	XLPPNOPP
Fnacho ,	VJPPPPPP
Fnana 	JUSPNPPP
Fnasi 	NVOPNPPP
Fnatto 	MTPPOPPP
Fnear 	TPOPNPPP
Fnegi ^	MQTPOPPP
Fnest 	WJNPQPPP
Fnip of	UKPPPPPP
Fno 	TPOOSONO
Fno _	UPPPLPPP
Fnondairy 	NQJPXPPP
Fnonfat _	PULPPPPP
Fnonfat with	KPTPQPPP
Fnoodle 	SMPOQPPP
Fnoodle in	ONWPLPPP
Fnoodle with	LNQSSPPP
Fnt \$	UPNPNPPP
Fnut ^	QKPOUPPP
Fnutmeg 	RNPPPPPP
Fnutty 	VKPPPPPP
Fnyonya 	KUPPPPPP
Foat ,	OLTPQPPP
Foat ^	PMTPPPPP
Foat and	PRNPQPPP
Foatmeal 	TMMPRPPP
Foatmeal ^	PONPTPPP
Foaxaca 	OMUPOPPP
Foct 	ROPPPPPP
Foff the	UOPPLPPP
Foffice 	VKPPPPPP
Foil ^	PMKOXPPP
Foily 	OUPPLPPP
Foop ^	TPPPLPPP
Forange ,	RQSPKPPP
Forchard 	VLOPOPPP
Forder 	VPOPNNOP
Foriental 	OPTPMPPP
Foriginal with	JPSPTPPP
Fother 	KPOPVPPP
Foven 	OTOOPPPP
Fover 	WQTPEPPP
Fover the	PPPPPPPP
Foyster 	QTPPKPPP
Foyster ,	QMSPOPPP
Fpack of	ONPPLRTP
Fpalm 	MNTPRPPP
Fpan 	GVQPRPPP
Fpanini ^	QLMPVPPP
Fpanino ^	LOPPUPPP
Fpapad 	PWOPJPPP
Fpapadum ^	PNTPNPPP
Fpapaya 	PSOPNPPP
Fparmesan ^	NVPPMPPP
Fpart 	KSQPQPPP
Fpassionfruit ^	PMXPLPPP
Fpassionfruit and	PSJPSPPP
Fpasta ^	NLPPVPPP
Fpasta and	PUOPMPPP
Fpaste 	OOMPUPPP
Fpaste ^	OPNPTPPP
Fpastry 	ROJPUPPP
Fpatty 	SPMPRPPP
Fpatty ,	PPJPVPPP
Fpatty and	OMTPPPPP
Fpea 	RKQPRPPP
Fpea ^	NVKPQPPP
Fpea in	UMPPPPPP
Fpeach 	PLTPOPPP
Fpear ^	OSOPPPPP
Fpear and	OLSPSPPP
Fpeel 	KPRPSPPP
Fpeel ,	LPUPOPPP
Fpeel ^	KPQRRPPP
Fpeeled ^	OOUPMPPP
Fpeeled and	NPVPMPPP
Fpepper 	UNIPUPPP
Fpepper and	OJYPOPPP
Fpeppermint 	OTOPNPPP
Fpepperoni 	NPTPOPPP
Fpepperoni ,	PPKPUPPP
Fpepperoni ^	PKUPPPPP
Fperfectly 	TMPPOPPP
Fperinaise ^	MTQPNPPP
Fpersonal 	MSPPPPPP
Fpesto and	PVKPPPPP
Fpickle 	QUNPMPPP
Fpickle and	PNTPNPPP
Fpickle on	PLQPSPPP
Fpickled 	LQSPQPPP
Fpie 	ORMPSPPP
Fpie ^	PONPSPPP
Fpie in the	ULPPPPPP
Fpig 	NSRRLPPP
Fpig in	LRRPPPPP
Fpillowy 	WKOPPPPP
Fpineapple and	PSMPPPPP
Fpint of	MNPPPUPP
Fpiping 	TMPPPPPP
Fpita ,	PTLPPPPP
Fpita ^	NMOSRPPP
Fpita with	OKVOQPPP
Fplain 	GXRPPPPP
Fplain ^	WNOPLPPP
Fplain and	VPLPNPPP
Fplant 	PNLPXPPP
Fplate ^	QPOPNPOS
Fplate with	OPPPWPKP
Fplease ^	TPPPMPPP
Fpocket ^	LOOPUPPP
Fpod ,	LPPPTPPP
Fpod ^	JPTPRPPP
Fpod of	XIPPOPPP
Fpodded ^	NNTPPPPP
Fpopper ^	OTOPMPPP
Fpork and	NNWPNPPP
Fportion ^	LPPPPPUP
Fpot 	OTPPUMLO
Fpot ^	NOOPMPWP
Fpot of	NNNPQXOO
Fpotato ,	PLPPUPPP
Fpotato ^	TLQNRPPP
Fpouring 	KUPPPPPP
Fpowder 	OOMPVPPP
Fpret 	LVPPPPPP
Fproat ^	TLPPPPPP
Fprotein 	SNLPTOPP
Fprotein ^	MPPPTPPP
Fprovolone ^	PMTPOPPP
Fpudding 	VNKPQPPP
Fpuerto 	NONPVPPP
Fpuff 	OMTPROPP
Fpulp and	MPPPSPPP
Fpumpernickel ^	PIRPVPPP
Fquartered ^	PPUPKPPP
Fquartersugar 	OPTPMPPP
Fquartersugar ^	NPUPNPPP
Fquest 	MTPPPPPP
Fquince 	PTOPMPPP
Fquinoa with	PSMPPPPP
Fraat 	TMOPOPPP
Fradish 	PNTPNPPP
Fragu ^	PNNPTPPP
Fraisin ,	PPLPTPPP
Fraising 	MPPPTPPP
Framekin of	TLPPPPPP
Frasam 	PVOPKPPP
Frasher 	XIMPQPPP
Fraspberry ^	NTRPLPPP
Fratatouille with	NTOPPPPP
Frated 	VLOPPPPP
Fraw 	KVRPNPPP
Fraw ^	NPTPNPPP
Fready 	HTRPRPPP
Freally 	TNNPPPPP
Fred 	PNTPQOOO
Freese and	VLNPPPPP
Frefried 	MUMPPPPP
Fregular 	OSSPNMPO
Fregular ,	NPWPNPNO
Fregular ^	NPRPMPRR
Fremoulade and	OULPPPPP
Fremoved ^	LPPPTPPP
Frendang 	PUNPNPPP
Frestaurant ,	RNNPSPPP
Frestaurant ^	TPKPRPPP
Frice 	QTROLOOO
Frice +	PPLPTPPP
Frice ,	NPPQRPPP
Frice _	[LKPNPPP
Frice and	PWOOLPPP
Frice with	JQPOVPPP
Frinsed ^	OPTPMPPP
Frioja ^	PNNPTPPP
Fripe 	WKNPQPPP
Frisotto 	LTOPQPPP
Froasted 	LTOOTOOO
Froasted ^	POWPJPPP
Froasted in	VONPMPPP
Frock 	OPUPMPPP
Froe 	NPVPLPPP
Frokeby 	MTPPPPPP
Froll 	QNMPVPPP
Froll and	PULPOPPP
Froll of	YHPPPPPP
Frolled in	VOLPOPPP
Fromaine 	ZJQPKPPP
Frose 	PKVPOPPP
Froti ^	PVLPNPPP
Fround 	KVPPOPPP
Froux 	MPTPPPPP
Frow 	UPPPNNPP
Fruby 	UPOPMPPP
Frump ,	LPTPPPPP
Fsabja 	OMUPOPPP
Fsabzi ^	PKOPVPPP
Fsaffola 	LTPPPPPP
Fsage ^	QNXPJPPP
Fsalad ,	PXKPMPPP
Fsalad and	PVLPNPPP
Fsalad with	MOOPVPPP
Fsalami 	PUOPMPPP
Fsalmon ^	OOUPNPPP
Fsalmon and	MRUPMPPP
Fsalsa and	PSKPSPPP
Fsalt ^	PQKPUPPP
Fsalt and	RQQPMPPP
Fsalted 	MPTOQPPP
Fsambal ^	OSTPJPPP
Fsan 	SLPPQPPP
Fsandwich 	KRNPUPPP
Fsardine on the	VJPPPPPP
Fsauce 	TPNNQPPP
Fsauce ^	OLORUPPP
Fsauce and	PPMPSPPP
Fsauce with	NONPUPPP
Fsauerkraut 	LSRPOPPP
Fsauerkraut ^	OVOPMPPP
Fsausage ,	OQMPSPPP
Fsausage ^	OQKSSPPP
Fsausage and	NNVOPPPP
Fsausage in	OHXPQPPP
Fsauteed 	RVIPOPPP
Fsaw 	TMPPOPPP
Fscallion ^	PLUPPPPP
Fschmear of	UKPPPPPP
Fscoop ^	NPPPMPUP
Fscooped 	QSOPMPPP
Fscooped with	OOUPNPPP
Fscrambled , or	PPMPTPPP
Fsea 	PNNPUPPP
Fsea ^	VNNOOPPP
Fseafood 	KYOPMPPP
Fseafood ,	PNNPUPPP
Fseared 	MSPPPPPP
Fseasoning ^	RONNSPPP
Fseed 	POMPUPPP
Fseed ^	QKQPSPPP
Fseed of	VJPPPPPP
Fseedless 	LTPPPPPP
Fserving of	OMPPPVPP
Fset 	NMOPWPPP
Fshady 	VKOPPPPP
Fsharp 	MUQPMPPP
Fshatteringly 	TMPPOPPP
Fshell ^	HPRRSPPP
Fshelled ^	PPUPKPPP
Fshepherd 	ONTPPPPP
Fshort 	TKOPRPPP
Fshort and	UPMPNPPP
Fshortcake 	OPNPTPPP
Fshot 	PPOPWMOP
Fshredded 	OSSPLPPP
Fshrimp 	LSOPSOPP
Fshrimp ,	POUPMPPP
Fside 	NSNPTOOP
Fside ^	SPOPMOQR
Fsilky 	WIPPPPPP
Fsimmered in	XPNPJPPP
Fsimmered with	TPOPMPPP
Fsimple 	UMOPOPPP
Fsixinch with	PPOPMPUP
Fsizzling 	UMNPPPPP
Fskin 	KOVPPPPP
Fskin ^	IPOUSPPP
Fskinless 	PONUOPPP
Fskinless ^	MOJXQPPP
Fskinless with	MPPUOPPP
Fskinon 	NORTMPPP
Fskip the	WMOOOPOO
Fskipped the	WMNPNPPP
Fskyr 	KWPPNPPP
Fslice 	NPOPUKTP
Fslice of	NLPPO[NP
Fsliced 	QPTPLPPP
Fslow 	UQNPMPPP
Fsmall 	PQOOMSNS
Fsmall ^	MOPPLNXR
Fsmall _	PPPPTRKP
Fsmall with	OPOPMOUP
Fsmashed 	NVNPMPPP
Fsmoked 	LQUPPOPP
Fsmoky 	TITPOPPP
Fsmoothy ^	OMPPTPPP
Fsoaked in	VONPMPPP
Fsoda ^	PLUPPPPP
Fsoft 	NMUPQPPP
Fsome 	XMNPOPPP
Fsomeone 	TOPPMPPP
Fsos 	MUOPOPPP
Fsoup 	WKMQPPPP
Fsoup ^	MOOPVPPP
Fsoup madewith	VMPPMPPP
Fsour 	QONSQOOO
Fsourdough ^	OUOPMPPP
Fsoy 	NPPOTOPP
Fsoy ^	OMVPMPPP
Fspaghetti ^	OOMPUPPP
Fspecial 	IPSPUPPP
Fspice 	VLOPOPPP
Fspiced 	TJSPPPPP
Fspicy with	KPUPPPPP
Fspinach ^	NQSPNPPP
Fsplash of	PPOPNTOP
Fspray of	TLPPPPPP
Fspread 	KOPPUPPP
Fspread ^	JOSPUPPP
Fspread with	VPPPKPPP
Fsprinkle 	NWPPOMOP
Fsquash 	PNPOTPPP
Fsqueezed 	VNNPNPPP
Fstale 	KPVPPPPP
Fstarchy 	SLMPTPPP
Fsteak ^	MUNPPPPP
Fsteak and	RMPPQPPP
Fsteamed 	MYNPMPPP
Fsteamed ,	NOVPMPPP
Fsteamed ^	PNVPLPPP
Fsteamed in	TONPOPPP
Fsteaming 	VJPPPPPP
Fsteeped in	UPOPMPPP
Fstewed 	NWPPLPPP
Fstill 	ZMMPMPPP
Fstir 	VPNPLPPP
Fstirfry ^	PLNPVPPP
Fstirfry with	VOOPLPPP
Fstomach 	TPQPKPPP
Fstone ^	KNUSOPPP
Fstore ^	WLOPOPPP
Fstrawberry ,	OSNPPPPP
Fstrip of	VOOPMPPP
Fstuffed 	LVLPRPPP
Fstuffed with	WOLPNPPP
Fstuffing ,	PTLPQPPP
Fstuffing and	PLVPOPPP
Fstyle with	LPPPUPPP
Fsu 	LVNPPPPP
Fsugarfree 	MQUPOPPP
Fsugarfree (	OPLPVPPP
Fsugarfree ^	OPLUPPPP
Fsugarfree _	NVKSNPPP
Fsugarfree with	KPWOOPPP
Fsun 	VLPPPOPP
Fsunny 	NXLPOPPP
Fsuper 	JUQPPPPP
Fsurf and	MSPPPPPP
Fsweet 	NSTOOOOO
Fsweet ,	VMOPOPPP
Fsweet ^	UMMPSPOP
Fsweet and	LPXPMPPP
Fsweetened with	UOKPRPPP
Fswordfish with	LTPPPPPP
Fsyrup 	TNLPQPPP
Ft 	TKNPRPPP
Ftablespoon 	PPOPNTPP
Ftabouli 	PRTPKPPP
Ftahini ^	PRSPMPPP
Ftajin and	PVJPPPPP
Ftall 	LOPPOVQP
Ftamarind 	PUKPPPPP
Ftandoori 	NOUPOPPP
Ftangy 	VLOPPPPP
Ftart ,	TMPPPPPP
Ftartar 	PULPPPPP
Ftartar ^	LNTROPPP
Ftawa 	LRPPSPPP
Ftea 	WJNPRPPP
Ftea and	IVPPQPPP
Ftea with	JXOPOPPP
Fteh 	PWMPMPPP
Ftelur 	PXNPKPPP
Ftempeh ,	PMSPPPPP
Ftemperature ^	MPPPSPPP
Ften 	OLSPQPPP
Fteriyaki 	MLWPQPPP
Fthick 	PRUPQJOO
Fthickened with	VPNPLPPP
Fthin 	RRRPQJPO
Fthin ^	OPPPVPMP
Fting ^	LUOPPPPP
Ftip 	MQUPNPPP
Fto 	VONOOPOP
Ftoast and	NXJPPPPP
Ftoast with	MTMPTPPP
Ftoasted 	FUTPRPPP
Ftoasted , with	OPVPKPPP
Ftoasted ^	VOMPNPPP
Ftoasted with	LOUPOPPP
Ftoasty 	XIOPPPPP
Ftoffee 	RLRPPPPP
Ftoffee ^	OOVPLPPP
Ftonic ^	PLQPTPPP
Ftopped with	XOLPPPPP
Ftopping ^	KORSRPPP
Ftorn ^	PPUPKPPP
Ftotal ^	VOOPMPPP
Ftouch the	VPPPOLPP
Ftrimmed and	OPUPLPPP
Ftriple 	JSTPPPPP
Ftropical 	MSPPPPPP
Ftruffle 	ULOPOPPP
Ftteokbokki 	NYJPOPPP
Ftub 	NRPPQLSP
Ftube ^	SOOPOPPP
Ftuna in	OKUPPPPP
Fturkey 	MURPNPPP
Fturkey ^	WOKPPPPP
Fturkey and	MSOPQPPP
Fturkey on	UMPPOPPP
Fturkish ^	MOOPVPPP
Fturnip 	ONWPMPPP
Fturnip and	OPNPSPPP
Ftwice 	LTPPPPPP
Ftwining 	LTPPPPPP
Ftzatziki ^	PUOPMPPP
Fudon ^	NMRPRPPP
Fultimate 	NPPPRPPP
Funcooked ^	MPTPOPPP
Funder 	SPPPNPPP
Funsweetened ^	NPPPSPPP
Fup ^	NPPPSPPP
Fupper 	LTPPPPPP
Fvanilla ,	OPMPUPPP
Fvanilla ^	NRLPTPPP
Fvanilla with	LPVPOPPP
Fveal 	NRSPNPPP
Fvegan 	ISRPSPPP
Fvegetable ,	OKOPXPPP
Fvegetable ^	OKRPUPPP
Fvegetable with	PPVPJPPP
Fvegetarian 	MVPPNPPP
Fvermicelli 	PLRPSPPP
Fvery 	SQNPNPPP
Fvibe 	MPNPUPPP
Fvine 	NSRPNPPP
Fvitagen ^	LTPPPPPP
Fvrat 	KUPPPPPP
Fwaffle ^	QLSPPPPP
Fwalnut 	LQQPTPPP
Fwas 	XOOPKPPP
Fwater 	ULMPSPPP
Fwater ,	OPKPVPPP
Fwater ^	QOTONPPP
Fwater and	PMWPLPPP
Fwatermelon 	TMQPNPPP
Fwedge 	NWPPNMOP
Fwedge of	MLPPPYPP
Fweighed 	UOOPMPPP
Fwheat ,	PPRPOPPP
Fwheat with	OPUPLPPP
Fwhey ^	PJTPRPPP
Fwhich 	UPOPMPPP
Fwhile 	TPOPMPPP
Fwhipped 	JRTQROOO
Fwhite 	MPTPROOO
Fwhite ^	NOOPTPPP
Fwhiz and	MPTPNPPP
Fwhole 	QSRONMRO
Fwhole ,	NPVPNOOP
Fwhole ^	NPUPQOMP
Fwholefood 	SLPPQPPP
Fwholemeal 	KUUONOOO
Fwholemeal ,	OMKPZPPP
Fwholemeal ^	SMUPLPPP
Fwholesome 	VKPPPPPP
Fwide 	KPVPOPPP
Fwild 	LUPPOPPP
Fwine 	TMMPRPPP
Fwinter 	LUOPQPPP
Fwish 	SOPPNPPP
Fwithout the	WONOMPPP
Fwiv 	UOOPNPPP
Fwrap ^	TMNPQPPP
Fwrapped in	TPPPMPPP
Fwth 	UMOPPPPP
Fwu 	OPUPMPPP
Fy 	VPKPOPPP
Fyam 	PJWPOPPP
Fyasai 	PTKPQPPP
Fyee 	VOPPLPPP
Fyellow 	JSWONOOO
Fyerba 	JTSPPPPP
Fyoajung ^	TOPPMPPP
Fyogurt 	MMUPRPPP
Fyogurt ,	UKMPTPPP
Fyoutiao 	NMWPNPPP
Fyoutiao ^	OXNPKPPP
Fzero ^	LPLPXPPP
Fzi 	VLOPOPPP
Fキロ 	SMPPPPPP
Fトール ^	TOOPNPPP
F上班摸 	TLPPPPPP
F丝 ^	OPMPUPPP
F公仔面 ^	PMPPTPPP
F冻柠茶 	PVNPMPPP
F分 	POLPUPPP
F味 ^	OPMPUPPP
F嘴边肉 ^	PUNPNPPP
F天气好冷 ^	TPPPMPPP
F奶 	MPOTPPPP
F妈妈 	TLPPPPPP
F小龙虾 	XKPPMPPP
F拌饭 ^	PUPPKPPP
F斋啡 ^	KVPPOPPP
F昼 the	UKPPPPPP
F烩 	MOOPUPPP
F珍珠 ^	PSMPPPPP
F粉 ^	NOPPTPPP
F红烧肉 	OTPPMPPP
F美乃滋 ^	MPPSPPPP
F菜 	NOOPTPPP
F要 	TPOMPPPP
F走 	UNOPNPPP
F走葱 ^	LOPWNPPP
F里 	VNNPNPPP
F食べちゃった ^	UPPPLPPP
F食咗 	VNPPLPPP
F馅 ^	UONPNPPP
F香 _	MPPTPPPP
F麻酱 ^	PTOPMPPP
F黑 _	LTPPPPPP
F빼고 ^	UOPPMPPP
F야식 	SMPPPPPP
G #0.002 	WMOPOOOP
G #0.003 	VMPPOOOP
G #0.004 	TOPPOOPP
G #0.04 	VNPPOOOP
G #0/00 	QMQONTPO
G #0/00 ^	NOOOOOTR
G #0/000 	TQOPNOOP
G #00 colon	VOPPNOPP
G #01 	MNPONWQO
G #01 ^	OPPPPNRQ
G #01 colon	UPPPPOMP
G #01 stop	[OPPPGQP
G #01 with	TPPPOLRP
G #01size ^	OPPPONTP
G #02 colon	RQPPVJNP
G #02 comma	UPPPOLRP
G #02 stop	ZPPPONJP
G #02 with	OPOPPH[P
G #02size 	ONOPOUQP
G #03 and	UPPPOMPP
G #03 colon	YNPPPJPP
G #03 comma	UOPPOJSP
G #03 with	NPPPOKYP
G #04 colon	YMPPQKOP
G #exact 	RNOOOXLO
G #exact and	OOPPOMXN
G #exact comma	OOPPNH[Q
G #exact line	OPOPOLYO
G #exact stop	OPPPONVO
G #exact with	PPPPOKTS
G #unit 	OPPONYNO
G #unit ^	QOPPNNQS
G #unit and	NOOPPLYO
G #unit comma	ROPPPKUP
G #unit line	PPPPOKVP
G #unit with	QOOPQHXO
G #w0 	ROQOQSNN
G #w0 and	MPOPNNUS
G #w0 comma	POOPOLTR
G #w0 stop	VPPPOPKP
G #w0 with	MOOPPMVS
G #w1 	QNQOPSMP
G #w1 comma	ZPPPPKLP
G #w1 with	UPOPOMQP
G #w1size 	NOPPPUPP
G #w2 	NROOQTMP
G #w2 comma	XOPPPJPP
G #w2 stop	VPPPPNMP
G #w2 with	KOOPNNZP
G #w3 and	MMPOSUOP
G a ^	MPPPROSP
G a stop	XPPPPJOP
G a with	NRPPTGUP
G aexact 	SMPPMTOP
G aunit 	PNOONZMO
G aunit ^	OPPPPNRS
G aunit and	MPPPOMXP
G aunit comma	UPPPPIQR
G chatter 	UTPMQLMN
G chatter and	OOOPVOPP
G chatter colon	YEPPTOPP
G chatter comma	QMPOUPPP
G chatter with	eMPOBOOO
G chatter() 	QXOOOMOO
G chatter(- 	RWPPOLNN
G chatter-- 	PMQOXNNO
G detail 	MXPNTMNN
G detail comma	XHOQSOOO
G detail line	PLVOOPPP
G detail stop	UMMPQPPP
G detail with	lJJOCOOO
G detail() 	USRNNMNN
G detail() ^	NSNOTPOO
G detail() comma	ZHOPQPPP
G detail(- 	MYSORLMN
G detail(- and	LXPPMPPP
G detail-- 	QLMO\\ONO
G energy ^	OOOPNOSS
G energy stop	VPPPPPRI
G energy with	OPPPNPOU
G food() 	VXQNKMMN
G food() ^	PRPRPONO
G food() and	GUTNUNOO
G food() colon	PLNPVPPP
G food() comma	LQSNWNNN
G food() line	HZKRTOPP
G food() stop	ZMMPNOPP
G food() with	JTOOZNNO
G food(- 	N[ROQLLM
G food(- with	LPUPOPPP
G food-) 	QSQORNNN
G food-) and	OPMOYOOO
G food-) colon	QKMPXPPP
G food-) comma	RKKO^NNO
G food-) line	OKKO]POP
G food-) stop	PLOPWPPP
G food-) with	PGSPYOOO
G food-- 	PMPN[NNN
G food1 	QVQNOMNO
G food1 and	PONOVPOO
G food1 colon	KPOPWPPP
G food1 comma	ONOPWPOP
G food1 with	\`MPPFOOP
G food2 	UVPONLNN
G food2 and	JRSOSOPP
G food2 colon	LVOPOPPP
G food2 comma	MQNOVOOO
G food2 stop	TMSONOPP
G food2 with	STNOMOPP
G food3 	SVRNNMNN
G food3 and	MMVPRPPP
G food3 colon	NNNPWPPP
G food3 comma	JRNPWPPP
G food3 line	PPIPXPPP
G food3 stop	UMPPOPPP
G food3 with	JQVOROOO
G measure 	NPNNQZMN
G measure ^	NOPPQNSQ
G measure and	OOOOVMRN
G measure colon	UNOPTKOP
G measure comma	UQPOSJPN
G measure stop	YOPPRKKP
G measure with	SOTOMKTO
G measure() 	POOONYON
G measure() with	SNPPULOO
G measure(- 	NWPORMNO
G measure-) 	KNOPTUOP
G measure-- 	ONNOYONO
G milk() 	LXNOSNOO
G milk(- 	MUPORNOO
G milk-) 	OMOOWOOO
G seller 	MYPOQMOO
G seller and	SMPPPPPP
G seller colon	VJPPPPPP
G seller() 	JYSOOMOO
G seller(- 	MVSOOMOO
G unknown1 	WORNQMNN
G unknown1 with	\\MOOLOOO
G unknown2 	XOPNRMNN
G unknown2 and	LOOPWPPP
G unknown2 comma	TKRPQOPP
G unknown2 stop	VOOPNOPP
G unknown2 with	bPMOFOOO
G unknown3 	YOPOOMNN
G unknown3 and	NLSOUOPP
G unknown3 colon	KUPPQPPP
G unknown3 comma	JXQNRNOO
G unknown3 line	I[OPOOPP
G unknown3 stop	UPOPNOPP
Gand #01 	LOOPOVRO
Gand #02 	POOOOVMO
Gand #04 	POPPNUOP
Gand #exact 	OONPOYMO
Gand #unit 	NONON[MO
Gand #w0 	QONPNTNR
Gand #w1 	JOPPOWRP
Gand #w2 	PMOONXOO
Gand a 	ROOOMTPO
Gand asize 	OOPPOUOP
Gand aunit 	TOOONTOO
Gand chatter 	RRSONOOO
Gand chatter with	[OJPOPPP
Gand detail 	QTRONOOO
Gand detail comma	OOIPZPPP
Gand detail with	XMIPRPPP
Gand food() 	RKLOZOOO
Gand food() and	RWOOKOPP
Gand food() stop	OSTOKPPP
Gand food() with	PMNPWPPP
Gand food(- 	ORPPROOO
Gand food-) and	PJPPWPPP
Gand food-) comma	PJOOYOPO
Gand food-- 	ONNOZOOO
Gand food1 comma	MOPPUPPP
Gand food2 comma	NNPOVOPP
Gand food3 	QOLOWOOO
Gand measure(- 	OQSOOOOO
Gand unknown1 	XNOONOOO
Gand unknown2 	WQOPKOOO
Gand unknown3 	TMPOQOOO
Gand unknown3 ^	POUPMPPP
Gcolon #01 	PPOPUPMP
Gcolon #02 	RPOPOTMP
Gcolon #02 stop	NPPPPNUP
Gcolon #04 	SOOOTMOO
Gcolon #exact line	PPPPPLTP
Gcolon #exact stop	PPPPPJWP
Gcolon #unit 	OPMPP]IO
Gcolon a 	LPPPPUPP
Gcolon chatter 	XMPPLPPP
Gcolon chatter(- 	SJUPOPPP
Gcolon detail 	POVOMOOO
Gcolon detail ^	MPLPXPPP
Gcolon detail stop	KOUOSOOO
Gcolon detail with	TPNPNPPP
Gcolon detail(- 	OMXPMPPP
Gcolon food() 	SORONOPO
Gcolon food() and	NSPPPPPP
Gcolon food() colon	OSPPOPPP
Gcolon food() comma	NNZOMOOO
Gcolon food() with	OSQPNPPP
Gcolon food2 	UMRPMPPP
Gcolon food2 comma	LOWPNPPP
Gcolon food3 comma	PPUPLPPP
Gcolon food3 stop	OPPPSPPP
Gcolon measure 	WPOPMPOO
Gcolon measure(- 	PLVPOPPP
Gcolon unknown3 ^	PKVPPPPP
Gcolon unknown3 comma	ONTPOPPP
Gcomma #0/00 	MONOOUSO
Gcomma #01 	MOOOOWQO
Gcomma #04 	VNOPOPOP
Gcomma #05 	TPOONOOR
Gcomma #exact 	QOOOOWMO
Gcomma #exact ^	NPOPOLVR
Gcomma #unit 	RMPOO\`EN
Gcomma #unit ^	NOOPPMUS
Gcomma #unit comma	OPPPPIWS
Gcomma #unit with	PPPPPLUP
Gcomma #w0 	PONOPTLT
Gcomma #w0 comma	OPPPPMUO
Gcomma #w0 line	NPPPPMVO
Gcomma #w0 stop	OPPPPNOU
Gcomma #w1 with	WPPPOMNP
Gcomma #w2 	QMOOOUQO
Gcomma #w2 ^	NOPPONRS
Gcomma #w3 	RNOONVNO
Gcomma aunit 	SOOOOVMO
Gcomma aunit comma	OPPPOLVP
Gcomma aunit with	PPPPPKVP
Gcomma chatter 	YLTNNNNN
Gcomma chatter and	PPUPLPPP
Gcomma chatter with	RNNOUOOO
Gcomma chatter(- 	NVTONOOO
Gcomma detail 	WQPOKOOO
Gcomma detail ^	MOSPSPPP
Gcomma detail comma	KM[OPOOO
Gcomma detail with	UMNQQPOO
Gcomma detail() 	TKSPPPPP
Gcomma detail(- 	PVROMOOO
Gcomma food() 	YHZOJOOO
Gcomma food() and	MLROWOOO
Gcomma food() colon	OQLPTPPP
Gcomma food() comma	N_JOMOOO
Gcomma food() with	NJ[ONPPP
Gcomma food(- 	OUUOLOOO
Gcomma food(- and	PTOPOPPP
Gcomma food1 	XLOOQOOO
Gcomma food2 	VMUOKOOO
Gcomma food2 ^	MOTPQPPP
Gcomma food2 and	OONPUPPP
Gcomma food2 with	TNPPNPPP
Gcomma food3 	WOPOMOOO
Gcomma food3 ^	NNPPVPPP
Gcomma food3 with	POUPLPPP
Gcomma measure 	TMNOMSPQ
Gcomma measure comma	LOWPPNQO
Gcomma measure with	NPQPOMVO
Gcomma measure(- 	OUROLOOO
Gcomma seller(- 	OXOONOOO
Gcomma unknown1 	SNPOTOOO
Gcomma unknown1 with	UPPPLPPP
Gcomma unknown2 	VOTOMOOO
Gcomma unknown2 ^	NOUPOPPP
Gcomma unknown2 and	MPUPOPPP
Gcomma unknown2 with	[OKONOOO
Gcomma unknown3 	^HOONOOO
Gcomma unknown3 ^	LRSPNPPP
Gcomma unknown3 comma	J]OOLOOO
Gline #02 	OPPPOUOP
Gline #02 colon	UPPPPLOP
Gline #02 stop	YPPPOKOP
Gline #exact 	OOPPPYKO
Gline #unit 	ONOOPXNO
Gline aunit 	NPPPPUOP
Gline chatter 	ZMNOMOOO
Gline chatter(- 	NXQOMOOO
Gline detail 	QTOPMPPP
Gline detail() ^	OSOPOPPP
Gline detail(- 	OYOOMOOO
Gline food() 	QVLOPOOO
Gline food() ^	OTPPNPPP
Gline food() comma	PUPPMPPP
Gline food() line	OTSOMOPP
Gline food() stop	PNSPPPPP
Gline food(- 	O[OOLOOO
Gline food(- and	PUNPOPPP
Gline food3 	OXMPMPPP
Gline food3 stop	WMNPOPPP
Gline measure 	NNOPPXNO
Gline seller(- 	OUOPOOOO
Gline unknown3 ^	LUPPPPPP
Gline unknown3 line	K[NONOPO
Gstop #01 	KOOPSSOR
Gstop #02 	KOPPPVPP
Gstop #03 	JPPPPWPP
Gstop #exact 	OOPPPZJO
Gstop #exact line	PPPPPLUP
Gstop #unit 	ONPPPUPO
Gstop #w0 	MOOPOWPN
Gstop #w0 comma	OPPPPNTO
Gstop #w1 	IPPPPUTP
Gstop a 	OOOOOTQO
Gstop aunit 	KOPPPYOP
Gstop chatter 	\\LPOMOOO
Gstop chatter(- 	N\\NOLOOO
Gstop detail 	TTMOMOOP
Gstop detail stop	VLOPOPPP
Gstop detail(- 	PWOONOOO
Gstop food() 	TPOOOOOP
Gstop food() ^	NULPRPPP
Gstop food() colon	PUMPOPPP
Gstop food() comma	OMVPOPPP
Gstop food() stop	O^JOKPPP
Gstop food(- 	PXOOMOOO
Gstop food(- and	PVMPNPPP
Gstop food2 	UMMPRPPP
Gstop measure 	SOSPNMNR
Gstop measure(- 	OWMOOOPO
Gstop seller(- 	OUOPOPOP
Gstop unknown1 	TOOOQOOO
Gstop unknown3 stop	MYNONOPP
Gwith #01 	POOPOVMP
Gwith #02 	UOOOORMO
Gwith #exact 	OOOOO]JO
Gwith #unit 	ONNOO_KN
Gwith #unit ^	UPPPPRLN
Gwith #w0 	NQPOOXMN
Gwith #w1 	OOOOOXNO
Gwith #w2 	LMPOOXQO
Gwith a 	VOOOPOOO
Gwith aunit 	RNNONXNN
Gwith aunit ^	TPPPSMNP
Gwith aunit comma	VPPPPLOP
Gwith chatter 	TNROQOOO
Gwith chatter ^	VNROMPOO
Gwith chatter and	VONPNPPP
Gwith chatter comma	UNPOOOOO
Gwith detail 	PPVNPNOO
Gwith detail() 	PNUOPOPO
Gwith detail() and	PUNPNOPP
Gwith detail(- 	ORWONNOO
Gwith food() 	VMTONOOO
Gwith food() and	RQVOLOOO
Gwith food() comma	QDXOXOOO
Gwith food() stop	PUOOMPPP
Gwith food(- 	NRXNONNN
Gwith food-) 	NMQOWOOO
Gwith food-) and	O^PPCPPP
Gwith food-) colon	PMMPWPPP
Gwith food-) comma	OKMO\\OOO
Gwith food-) line	PMSPRPPP
Gwith food-) stop	PLQPTPPP
Gwith food-) with	NLWPPPPP
Gwith food1 	RSQONOOO
Gwith food2 	NUQOPOOO
Gwith food2 comma	QLQOTOOO
Gwith food2 with	ONVOPOPP
Gwith food3 	QSROMOOO
Gwith food3 and	MPWPNOPP
Gwith food3 comma	SJTOQOPO
Gwith food3 stop	UNNPPPPP
Gwith measure 	VMSOMQNN
Gwith measure ^	ZOOPNONN
Gwith unknown1 	RSOOOOOO
Gwith unknown2 ^	TNNPRPOP
Gwith unknown3 	QOWONOOO
Gwith unknown3 and	NSSOOOOO
Gwith unknown3 comma	XJROOOOO
Gwith unknown3 stop	VMOPOPPP
Gwith unknown3 with	WMOPOPPP
H#0.002 	LUPPPPPP
H#0.003 	NWOPPMPP
H#0.02 	TMOPPPPP
H#0/04 	POMPTPPP
H#01 	QXRNKOOO
H#01 _	WINPRPPP
H#01 with	NYIPPPPP
H#02 	NXRNOONN
H#02 :	MNTOSOOO
H#02 in -	PPPPWNLP
H#02 of	VNNPPPPP
H#02 with	NTPPOPPP
H#02size 	UUKPNPNP
H#03 	RSOOTNMO
H#03 -	UPPPPNNP
H#03 :	ZOOOOLOO
H#04 	TLKOWQOO
H#04 ,	LPQPPTPP
H#04 -	SPMPUKPP
H#04 :	ZNOOOLOO
H#05 	SLOOWOOO
H#05 -	RPOPXLMO
H#exactg 	I]TNITMM
H#exactg +	N^KOMPNO
H#exactg ,	OYNOMRNO
H#exactg , then	N\\LONPOO
H#exactg -	PWJPOPQO
H#exactg /	NYMONPOO
H#exactg ;	N_HONPOO
H#exactg and	N^KOMPOO
H#exactg madewith	PKUPPPPP
H#exactg of	YTNOMKOO
H#exactg on	TNPPOPPP
H#exactg with	MUPPOPPP
H#exactg ¶	WSNONNOO
H#exactjin 	KOPPPWPP
H#exactlb 	QWLPPMOP
H#exactml 	KM\\PNOOP
H#exactoz 	IUUPOQNO
H#unitbite of	YLPPPLPP
H#unitbottle 	JURPPPPP
H#unitbowl 	STLPOOOP
H#unitcup 	JUVOONPO
H#unitcup of	[NKOOOOO
H#unitglass 	LWMROPOP
H#unititem 	KXOQNPOP
H#unititem _	RVIPPPPP
H#unititem and	RRNPOPPP
H#unititem with	OUMPPPPP
H#unitliang 	JPVPPPPP
H#unitpack ,	WMOPNPPP
H#unitpacket 	PRPPOPOP
H#unitpiece 	MXMOORNP
H#unitplate 	VQJONRPP
H#unitpump 	PMTPPPPP
H#unitscoop 	ML[PNPPP
H#unitscoop of	PJWPOPPP
H#unitserving 	JVMSOQPP
H#unitshot 	LOWPOPPP
H#unitskewer 	OSNPPPPP
H#unitslice 	HZSOMQOO
H#unitslice of	ONZOMNOO
H#unitsquare of	OULPPPPP
H#unitstrip of	ULPPPPPP
H#unittablespoon 	KSUOOOPP
H#unittablespoon of	SULONPPP
H#unitteaspoon 	JTTPOPPP
H#unittin 	PMTPPPPP
H#unittub of	PQOPPPPP
H#w0half ,	VLPPOPPP
H#w0half _	QNLPUPPP
H#w0half of	VNPPONOP
H#w0shared 	YLOOMMRQ
H#w0shared with	VPMPONPP
H#w0split 	VKNPRPPP
H#w1 	VNRONOOO
H#w1 _	UJNPSPPP
H#w1 of the	KPRPPOUP
H#w2 	SLQOTOOO
H#w2 _	SLNPTPPP
H#w2a 	OXMONPPP
H#w2a of	UKPPPPPP
H#w3 	SQNOROPO
H#w3 and	KUPPQOPP
H#x2 	OPTOOPPO
H#x2 and	PULPOPPP
H196 	OMMPXPPP
H7up 	MNPPTPPP
H^ 	OZKMJ[LN
H^ #	VPPPPKPP
H^ \$	]NPPPEPP
H^ -	WPPPPLON
H^ on	UPPPPLPP
H^ so	XLOPNQOP
H^ the	aDPPPMPP
H^ with	ZIOPOPPP
H^ £	XMPPPKPP
H^ ₹	WMPPPMPP
Ha 	VTSMLNNN
Habout 	IKOOPTUT
Hactivia 	PONPTPPP
Hactual 	TTOMPLPP
Hactually 	HPPPPPXP
Hadded 	JSMOTTPP
Hadobo 	QRKPRPPP
Hadobo , with	PKOPVPPP
Hafter 	ZNPOPOJO
Hair 	JONPYPPP
Haka 	GKaOPPPP
Hall 	WKKOUPPP
Halmond 	OKMOWPRO
Halmond ,	RNTPLQOP
Haloo 	QKNPVQOP
Halphonso 	PMLPWPPP
Halso 	JTNOPTQO
Ham 	IXOPPPPP
Hamericano 	RURPGNRP
Hamericano ,	VPNPMQOP
Hamericano with	UNMPOQPP
Hamti 	RTPPJPPP
Hanimal 	NNPPTPPP
Hanmitsu with	OLUPPPPP
Hanna 	PWPPIPPP
Hanpan 	PRTPKPPP
Hany 	HOPYPPPP
Hanyway 	KQPPPTPP
Happle 	WONPOOPO
Happle ,	TNPPOQMQ
Happle , (	PPLPTPPP
Happle and	VNOPOOPP
Happle with	USJPOOPP
Hapricot 	PNNPYPLP
Hare 	YNPPPKOP
Harepa 	SPOPNPOR
Harepa with	NKXPOPPP
Haround 	VNSOOOKP
Has 	ZMOPPMNP
Hasahi 	KPLPYPOP
Hasam 	PWPPIPPP
Hasize 	UMQONOQO
Hasparagus 	PXNPLOOP
Hat 	nIINPMFO
Hat the	bKJNMOOO
Hate 	DONOOS[S
Hate the	KTNPPSQP
Hattap 	PPMPSPPP
Haunitbag of	MWMPOPPP
Haunitbite of	^BPPPPPP
Haunitbowl with	NIXPPRPP
Haunitcan of	OZIPPPPP
Haunitcorner of	VJPPPPPP
Haunitcup of	YNPOMOOO
Haunitdash of	PUKPPPPP
Haunitforkful of	UKPPPPPP
Haunitglass of	PXLPOOPP
Haunithandful of	MTSOONOO
Haunitknob of	PKUPPPPP
Haunitladleful of	ULPPPPPP
Haunitmug of	NPSPPPPP
Haunitpacket of	KXMPPPPP
Haunitpiece of	NXLPOPPP
Haunitside of	M]GPOPPP
Haunitslice of	QVQONLOO
Haunitstack of	NMPPPTPP
Haunittall ,	VKOPPPPP
Havalakki with	PMSPPPPP
Havocado ,	OKUPPSNQ
Havocado on	LMNPVSPP
Havocado with	PTMPOQPP
Haway the	UMPMPPPP
Hayam 	JQMPXPQO
Hayam with	PJVPPPPP
Hb 	SPPPRMNP
Hbaby 	SOPPPOOP
Hbad 	WKPOPPPP
Hbag of	LUPPPPPP
Hbagel 	SUSPGMPP
Hbagel ,	RPRPLPPP
Hbagel with	OZJPMPPP
Hbaguette 	TUPPINQP
Hbailey 	TOSPJPPP
Hbajji 	QPPPOMTP
Hbakar 	QQSPKPPP
Hbake ,	SPMPNPSP
Hbaked 	JROPTPRP
Hbaked in	LMYPNPPP
Hbamboo 	PNVPMPPP
Hbanana ,	RPQPLSOP
Hbanana and	RPSPKRPP
Hbandeja 	NOPPTPPP
Hbao 	RNVPKSLP
Hbar 	VLZPIPMO
Hbar ,	RMNPTPRN
Hbar , the	PKUPPPPP
Hbar , with	PLMPWPPP
Hbarli 	OOMOVPPP
Hbarra and	PVPPJPPP
Hbase of	KPVPPPPP
Hbased 	PLPPTPPP
Hbasically 	KNXOOPPP
Hbasil 	PULPPPPP
Hbasil ,	TONPRMPP
Hbaskinrobbin 	MPPPTPPP
Hbath 	QTPPLPPP
Hbath with	PULPOPPP
Hbe 	WLPPPMPP
Hbean ,	MOQPVNPO
Hbean and	RKMPWPPP
Hbeautifully 	TOMPPPPP
Hbeef 	MKTPVMRP
Hbeef ,	QMPPOTNP
Hbeef _	MNNPWPPP
Hbeef and	OGRPYPPP
Hbeef or	PPLPTPPP
Hbeef with	PPLPUPPP
Hbeehoon 	USLPLPPP
Hbeer 	PPLPVPOP
Hbefore 	ZMOOONNP
Hbelly 	QNSPNNRP
Hbelly and	PLQPTPPP
Hbelvita 	PPOPNMVP
Hbento 	SLTPLPPP
Hbento with	PLTPPPPP
Hbetween 	WMTONMMP
Hbfast 	ISPPRPOS
Hbhaat 	QVNPKPPP
Hbhaji 	QTLPNRNP
Hbhaji ,	PNLPWPPP
Hbhakri 	PSOPNKUP
Hbhel 	PPTPOPMP
Hbibimbap 	RLVPLPPP
Hbig 	TKOOOOSQ
Hbirthday 	KUPPPPPP
Hbiryani 	QRWPFNRP
Hbiscoff 	MPOPUPPP
Hbiscuit 	LPOPVQOP
Hbit of	KWPPPOPP
Hbite 	PNTPLRPP
Hblack 	MOJP[PPP
Hblended with	OKVPPPPP
Hblizzard 	PPSPJPSP
Hblood 	PNKPWPPP
Hblue 	MPLPXPPP
Hblueberry 	QTOPMQNP
Hboat 	PJPPVPPP
Hboiling 	RPLOSPPP
Hbokkeum 	PUNPMPPP
Hbol 	PMPPTPPP
Hbone in	OOMPTORP
Hboth 	IPRPOPVP
Hbother with	VMMPPPPP
Hbought 	VOPPPKQP
Hbowl 	WMXPDQOP
Hbowl (	UOOPNRNP
Hbowl ,	RRLPNPRP
Hbowl of	PQSPLPPP
Hbowl with	PJYPOOPP
Hbowl ¶	OKWPOPPP
Hbox 	RPTPNKQP
Hbox with	PNTPOPPP
Hbraised 	POMPTPPP
Hbran 	PVOPMOOP
Hbread 	QWOPKOPP
Hbread ,	NLSPUOQO
Hbread , with	PHOPYPPP
Hbread and	TUOPHQPP
Hbread with	NTQPNPPP
Hbreadcrumb ,	OTLPPPSO
Hbreak 	JTNPPTPP
Hbreakfast 	GUOPSQPR
Hbreast 	OQTPMNSP
Hbrewed with	OKXPPPPP
Hbritannia 	OPPPRMSP
Hbroccoli 	MTOPOPRO
Hbroccoli ,	QOSPLPQN
Hbroccoli and	PUOPLPPP
Hbrought 	JRPPPTPP
Hbrought in	OWMOOPPO
Hbrown with	PTMPPPPP
Hbrowny 	URNPLPPP
Hbruschetta ,	PNTPNPPP
Hbrushed with	MMVPPPPP
Hbuckwheat 	PNIPYPQP
Hbuldak 	POPPWNLP
Hbulgur 	MWPPLPPP
Hbun 	RTMPMNSP
Hbun ,	QPRPVNLM
Hbun and	PTMPOPPP
Hbun with	OPUOMPPP
Hbundle with	NTNPPPPP
Hburger 	TPQPLOPP
Hburger and	TQQPKPPP
Hburger with	RLTPNPPP
Hburned 	WPPPPPOK
Hburnt 	PMPPTPPP
Hburrata 	PTPPLNRP
Hburrata with	PULPOPPP
Hburrito 	ROSPNPOO
Hburrito , with	POJPWPPP
Hburrito with	QHXPOQOP
Hbutter 	NQPPTOLR
Hbuttered 	PMPPSPPP
Hbuttermilk 	RPTPKPPP
Hbuttery 	JWOPPPPP
Hby 	WLNOSPLO
Hby the	YMOPMPOP
Hcabbage 	QRUPFQQP
Hcabbage ,	LPXPLPPP
Hcabbage , with	PNOPTPPP
Hcadbury 	SNNPRPPP
Hcaf 	MNPPVPPP
Hcake 	SMRPPLSP
Hcake ,	RRKPTNOP
Hcake madewith	POSPOPPP
Hcake with	PWNPLPPP
Hcampari 	PPTPLPPP
Hcan of	OVPPOMPP
Hcandied 	NONPUPPP
Hcandy 	QKNPVPPP
Hcane 	LOOPUSNP
Hcanned 	OMPPTPPP
Hcantaloupe 	PUPPKRNP
Hcappuccino 	SPUPKPNP
Hcappuccino with	UKQPPPPP
Hcapsicum 	PQQPMQMS
Hcaramel 	PKLPZPPP
Hcarrot 	PNWPMQPO
Hcarrot ,	OOPPRPMR
Hcarrot and	QLNPVQPP
Hcarrot with or	MPPPTPPP
Hcart 	LQLPVPPP
Hcashew 	QNNPQPOR
Hcasserole , madewith	MPNPUPPP
Hcasserole madewith	PMUPOPPP
Hcauliflower 	QLOPTPPP
Hcent 	KUPPPPPP
Hcereal ,	OMSPQPPP
Hcevich of	POVPKPPP
Hcha with	TJRPPPPP
Hchaat 	SMRPNRNP
Hchai 	RNTPLQOP
Hchalk and	SOOPOPPP
Hchapati 	OWOPIPRP
Hchawal 	UROPKPPP
Hchawanmushi with	PMTPPPPP
Hcheddar ,	SPSPMMOR
Hcheddar and	OLPPUPPP
Hcheese 	MPMPUPPP
Hcheese )	PPPPPPKV
Hcheese ,	RNTPONOP
Hcheese , madewith	OOIPYPPP
Hcheese , with	ONNPUPPP
Hcheese and	OKOPWPQO
Hcheese madewith	OOVPMQOP
Hcheese with	ORQPNQPP
Hcheeseburger 	NPWPKOQP
Hcheeseburger , on	PPLPTPPP
Hcheeseburger and	MQPPNVPP
Hchef 	QMMPVPPP
Hchendol with	PJVPPPPP
Hcherry 	QPJPTPQP
Hchestnut 	QNTPLPQP
Hchicken 	MNSPTOPO
Hchicken ,	PMTOQOQN
Hchicken , with	PHNPZPPP
Hchicken _	MNPPUPPP
Hchicken and	ONPPUPOP
Hchicken with	NTNPPQOO
Hchickfila 	PLNPVPPP
Hchikuzenni 	RTNPLPPP
Hchili 	OJLPZSMQ
Hchili +	PULPPPPP
Hchilla 	PPPPPKUP
Hchilly ,	MPUPOPPP
Hchinese 	MMRPUPPP
Hchip 	OROPLPSP
Hchip and	PTNPLTOP
Hchip with	PVMPMPPP
Hchipotle 	MOOPUQPP
Hchive 	QPSPKPPP
Hchocolate 	NJJP_POP
Hchocolate , madewith	PPKPUPPP
Hchop 	RQRPKORN
Hchop with	OYHPOPPP
Hchow ,	PLWPMPPP
Hchowder 	VPOPLQNP
Hchunk of	MPUPOPPP
Hchurro with	PTMPOPPP
Hchutney 	RWOPHQPP
Hcilantro 	PPKPUPPP
Hcinnamon 	PJKP\\PPP
Hclam with	POLPUPPP
Hclaw 	SMRPMPPP
Hclearout 	LTPPPPPP
Hclementine 	PSPPITRP
Hclif 	MOOPWPOP
Hcloud 	TLOPQPPP
Hcm 	JPPTRPPP
Hcoarsely 	OPNPSPPP
Hcoated ,	MPMNXPPP
Hcoated in	KJ\`PMPPP
Hcob _	PKPPUPPP
Hcocoa 	TKMPUNRP
Hcoconut 	QJIP]PPP
Hcoconut ,	MOOPROOT
Hcod 	ORQPNNQP
Hcoffee 	TRQPIQPP
Hcoffee with	QVMPLQPP
Hcoke and	VPPPPJPP
Hcold 	OTOOQNPP
Hcole 	NOPPTPPP
Hcoleslaw 	PSQPLMSP
Hcombining 	MPVMPPPP
Hcombo 	ROSPMPOP
Hcon 	JOVPQPPP
Hcongee 	RTNPKPPP
Hconsisted of	LOPPPWOP
Hcooked 	KVOOTMOO
Hcooked , with	PNOPTPPP
Hcooked in	OMWPOPPP
Hcooky ,	PMOPVOPP
Hcooky with	TPSPLNPP
Hcotta 	TPPPLPPP
Hcouch 	TNNOPPPP
Hcourgetti 	PVOPKPPP
Hcouscous 	PQPPNOOR
Hcouscous ,	PPTPLPPP
Hcovered in	LMZPNPPP
Hcrab 	PLKPXNSP
Hcrab with	PUMPOPPP
Hcracked 	KPPPPUPP
Hcracker and	PUQPJRPP
Hcraving 	UMPPRNOP
Hcrazy 	PPKPUPPP
Hcream of	PJMPYPPP
Hcreamy 	KTPPQPPP
Hcreme 	NONPXPNP
Hcrepe 	TNRPLPPP
Hcrepe with	PKVPPPPP
Hcrisp 	LZLOMSOP
Hcrispy 	OSIPVPPP
Hcroissant 	XSLPJQMP
Hcrumble with	PTLPPPPP
Hcrumpet 	TPPPLORP
Hcrumpet with	MWMPNPPP
Hcrunch 	LNOPWMSP
Hcrunchy 	NRLOUPPP
Hcrushed 	POLPUPPP
Hcruskit with	PTMPOPPP
Hcrusted with	PLUPPPPP
Hcucumber 	QNSPOOPP
Hcucumber _	OPNPSPPP
Hcuisine 	OMMPYPOP
Hculture 	PMNPWPOP
Hcup 	OPUPJTNP
Hcup with	OTMPPPPP
Hcupbap 	PNVPLPPP
Hcupcake 	UPOPMPPP
Hcurd 	PJUPPPNR
Hcurry 	QSLPRRMO
Hcurry ,	QPIPVOQO
Hcurry and	QXLPKRPP
Hcurry with	PUKPQPPP
Hcut 	NOOPWMPP
Hdahi 	QUPPJPPP
Hdakgalbi with	MWOPNPPP
Hdal 	RUPPJPPP
Hdal ,	PQKPSPLU
Hdal and	PTPPLPPP
Hdark 	ONNPUPPP
Hdate 	OLRPRPQP
Hdate with	PUMPNPPP
Hdaveshotchicken 	LOPPSOSP
Hday 	\\OOPSHLO
Hday in	WNKPPOPP
Hdaz 	PKOPVPPP
Hde 	OMOOVPPP
Hdeal 	PPWPIPPP
Hdecaf 	OMMPXPPP
Hdecaf ,	OPLPUPPP
Hdeli 	PJPPVPPP
Hdeli ,	LNVPOSOO
Hdeopbap 	WNQPLNPP
Hdeopbap ,	PLTPPPPP
Hdeseeded and	PPSPNPPP
Hdessert and	RKPPSPPP
Hdevil on	MPPPTPPP
Hdidnt 	XPOPNLOP
Hdill 	PMMPUQOP
Hdinner 	GUPPPPPU
Hdinner _	IWPPPPPP
Hdinner with	QHZPNOOP
Hdip 	OTOPLSPP
Hdipped in	LUQPOPPP
Hdog 	TMSPKRNQ
Hdomino 	NLNPYPPP
Hdon 	ZNOPLNPP
Hdosa 	TROPKLSP
Hdosa with	OUMPOQPP
Hdouble 	FOTPXQNP
Hdouble ,	OPTPMSMP
Hdoughnut 	VOSPHPPP
Hdoughnut with	PJVPPPPP
Hdouhua with	PVJPPPPP
Hdr 	TLPPPPPP
Hdrank 	LPOPPQUO
Hdressing ,	RPKPSPQO
Hdried 	QNLPVPPP
Hdrink 	ULZNGQOP
Hdrink (	PPKPVPPP
Hdrink , with	NLNPYPPP
Hdrink the	LOPVOPPP
Hdropped in	MNVPPPPP
Hdrumstick ,	NPKQURPP
Hdry 	QYMOKQOO
Hdry +	PTLPPPPP
Hdry ,	SVGPPQOP
Hduck 	NPQPRMSP
Hdumpling 	MPLPPPVP
Hdumpling with	PULPPPPP
Hdunkin 	NNPPVPOP
Hdusted with	NNTPPPPP
He .	PHYPPPPP
Heat the	LNPXOPPP
Heating 	KQPPPTQP
Hedamame 	OUOPMTLP
Hegg 	SRTOIOQO
Hegg ,	NPTOLSNR
Hegg , the	WMOPOOOP
Hegg and	QLSORQOO
Hegg in	RMWPNONO
Hegg on	MMPPUQPP
Hegg the	OOUPMPPP
Hegg with	QRNPPPPP
Heggplant ,	LOTPRPPP
Heggplant with	PRNPPPPP
Hempanada 	MPOPOOUP
Henergy 	]JOPPLOO
Henergy (	WMOPPPPM
Henergy ,	VQNPOLPP
Henjoyed 	JOPPPZOP
Hepisode of	TPLPPPPP
Hespresso 	UMRPLPQP
Hevening 	TMPPPPPP
Heveryone 	SPPPPMPP
Hextra 	BfDMMTVP
Hezekiel 	NOOPUPPP
Hf 	VNPPPLPP
Hfafda 	PTPPLPPP
Hfage 	LOJP[PPP
Hfah 	ONVPMPPP
Hfairlife 	POLPVPPP
Hfajita 	POLPUPPP
Hfalooda with	OLUPPPPP
Hfamous 	IPOPXPPP
Hfan 	QLVPMROP
Hfan ,	SOSPNMPP
Hfarmer 	PONPTPPP
Hfarmhouse 	PUSPJPNP
Hfastfood ,	OPOPWOMO
Hfat 	PONOVOOP
Hfattoush with	PKUPPPPP
Hfennel 	OONPTPPP
Hfeta 	PMOPUPPP
Hfiber 	OPPPTNOP
Hfilled with	ICeOSOOO
Hfillet 	QSRPIMSP
Hfinely 	MONPUPPP
Hfinish the	NOOUOPPP
Hfinished 	KPPPPQUO
Hfinished the	KPPPPPUP
Hfish 	OOLPXPPN
Hfishcake with	PSMPPPPP
Hfiveguy 	POOPVMOP
Hflake 	PVLPNOQP
Hflake with	PSNPOPPP
Hflan ,	PLLPXPPP
Hflapjack 	SPPPLPSN
Hflavored 	NNOPSPSO
Hflip 	NNVPMPPP
Hflour ,	KOPPVPPP
Hfluffy 	L\\PPMLPP
Hfoam 	PIPPWPPP
Hfocaccia 	TOOPOSMP
Hfog ,	PMSPPPPP
Hfor 	\\OMPONKP
Hfor \$	UPPPPPLP
Hfor the	YNNONPNP
Hfragrant 	JVOPPPPP
Hfrancomanca 	LPPPTPPP
Hfranky with	OLVPPPPP
Hfrappuccino 	PPRPJOUP
Hfree 	NPPPRPPP
Hfreekeh 	RSQPJPPP
Hfrench 	LOOPWPPP
Hfresh 	RLKPXPPP
Hfresh _	NOOPTPPP
Hfresh or	POLPUPPP
Hfried 	NMMPYPPP
Hfried in	KNROTRPO
Hfrittata 	PSPPJOUP
Hfrom 	RIYNQTJO
Hfrom the	bMHONOLS
Hfrosted 	PNNPUPPP
Hfrozen 	ULLPXOLP
Hfruit 	NNNPWPPP
Hfruit ,	MPMPVPPP
Hfry 	RTQPIKSR
Hfryer 	NMNPVPPP
Hfull 	JMQPPTUO
Hfull of	NMVOPPPP
Hfun with	OLWPNPPP
Hgado 	TMRPMPPP
Hgai ,	PKUPPPPP
Hgalbi 	POPPQLTP
Hgammon 	PVPPKPPP
Hgarden 	SMPPRPPP
Hgarlic 	POOPSPPP
Hgate 	RPPPPPOP
Hgelato ,	PNTPOPPP
Hgin 	OLQPTPPP
Hginger 	PIOPXPPP
Hgingerbread 	LPPPUPPP
Hgive 	UPPPPLPP
Hgiven 	TPPPPLPP
Hglace and	PTLPPPPP
Hglazed with	OLVPPPPP
Hglenfiddich 	MPPPUPOP
Hglossy 	LRSPPPPP
Hgnocchi 	STMPOPMP
Hgnocchi with	PWKPNPPP
Hgobi 	RMOPRPPP
Hgobo 	PPVPKPPP
Hgohan 	PTOPMPPP
Hgold 	ONOPUPPP
Hgolden 	LSOPRPPP
Hgoreng 	VPMPLPQO
Hgoreng with	LQPPOUPP
Hgourd ) ,	LORPSPPP
Hgousto 	POKPVPPP
Hgrab 	LPPPPPUP
Hgrain 	OMOPUPPP
Hgrain ,	MOMPWPPP
Hgranola 	PSPPKNSQ
Hgranola and	PSQPLPPP
Hgrape 	ONRPNPUP
Hgrapefruit ,	PPKPUPPP
Hgrated 	PKOPWPPP
Hgravy ,	POMPTQMS
Hgreek 	PNKPXPPP
Hgreen 	NPMPXOMR
Hgreen ) ,	MIPPZPPP
Hgregg 	POOPRPPP
Hgrey 	QNNPUOOP
Hgrey with	PTLPPPPP
Hgrilled 	TNJPUPPP
Hground 	NMMPXOPP
Hguan 	PKOPVPPP
Hguava with	OVMPNPPP
Hgum 	PMWPLPPP
Hguo 	MNVPOPPP
Hgyg 	OOOPUPOP
Hgyro 	PLNPVPPP
Hgyro with	QIVPPPPP
Hgyudon 	PRPPKPSP
Hhad 	EQQNNRYR
Hhad _	LUPPPPPP
Hhad the	XLMOOPPP
Hhaddock 	PTRNLRMP
Hhaidilao 	ORVPJPPP
Hhailam 	SOOPOPPP
Hhair in	SPPPPMPP
Hhalal 	NPPPRPPP
Hhalf and	PONPTPPP
Hham and	OJOPZPPP
Hharissa 	PPIPWPPP
Hharvest 	PLOPVPPP
Hhas 	PMWOPNNP
Hhash of	POVPKPPP
Hhashbrown 	PUNPKMUP
Hhave the	UKORPPPP
Hhaving 	PNPPPSPP
Hhazelnut 	PLLPXPQO
Hhead 	KPOPXPOP
Hheart 	NSSPLQOP
Hhearty 	KRNPRSPP
Hheinz 	MOPPUPOP
Hheirloom 	PPLPTPPP
Hheytea 	NMOPXPOP
Hhijiki 	POPPQSMP
Hhim 	TPPPPLNR
Hhis 	MUOPPPOP
Hhiyayakko 	PSPPMPPP
Hhobnob 	TQOPKPPP
Hhold the	NOLWPPPP
Hhole with	PUKPPPPP
Hholy 	QOMPSPPP
Hhome the	WMONPPPP
Hhomemade ,	OPPPPOUN
Hhomemade , with	PMNPUPPP
Hhoney 	OMNPWPNQ
Hhoneycomb 	TOPPNPPP
Hhoroyoi 	PNUPMNRP
Hhot 	UKOOSPOO
Hhour 	PMOPUPOP
Hhsp 	POVPKPPP
Hhuajuan 	PUPPKPPP
Hhuli 	PTMPOPPP
Hhummus 	QSOPLRNP
Hi 	VMOOOROO
Hicecream 	VQRPIOOP
Hiced 	SLQQOPPP
Hiced or	MPPPSPPP
Hicing ,	MPOPTPPP
Hicing on the	UONPNPPP
Hidli 	OOOPOLXP
Hidli with	PXIPOPPP
Hie 	KOTPPSPP
Hikan 	MNNPWPPP
Him 	VLPPPOOP
Him on	UPPPOLPP
Hindulged in	MPPPPTPP
Hingredient 	LNUPQPPP
Hinhaled 	NPPPPRPP
Hinjera 	PVPPJPPP
Hinstant 	QLOPUPPP
Hinto 	JMSOYPNO
His 	VJRORNOO
His so	UNOPPOPP
Hit 	TPOPOPOP
Hits 	UNTONNQN
Hjagariko 	PPXPHPPP
Hjalna 	PMOPUPPP
Hjam 	SRPPLPOQ
Hjambalaya with	OMSPQPPP
Hjan 	WPPPPNKP
Hjatz and	NVPPMPPP
Hjelly 	MNUPRPNP
Hjelly and	OUPPLPPP
Hjelly on	NOWPOMPP
Hjeon 	OPPPPMTP
Hjerry 	PMNPUPPP
Hjinro 	MMPPVPPP
Hjjigae 	PROPORNR
Hjollof madewith	NPTPOPPP
Hjuice 	SPQPMOQP
Hjuice with	PLUPOQPP
Hjump 	LPPPTPPP
Hjust 	?QZOPSSQ
Hjust the	MUOPPOQP
Hk with	OUNPNPPP
Hkadhi 	PUPPJRPP
Hkagome 	PNPPSPPP
Hkahlua 	PPUPLPPP
Hkangkong 	QSQPLPPP
Hkari 	PQOPKPUP
Hkatsu 	LOOPWNRP
Hkebab and	PSPPMPPP
Hkefir 	PQSPLNRP
Hkefir with	PVKPPPPP
Hkfc 	PONPWONP
Hkhichdi 	QSRPJMSP
Hkielbasa 	PSPPMPPP
Hkimbap 	NNUPNKVP
Hkimchi 	RTLPNQOP
Hkingfish 	RPRPLPPP
Hkingsmill 	NOPPUPOP
Hkiwi ,	VOOPMOPP
Hkomatsuna 	TTOPJPPP
Hkombucha 	PMYPJPPP
Hkongguksu 	UPSPHPPP
Hkonnyaku 	NPTPNPMT
Hkopi 	OPKPUQOP
Hkorma 	PTNPMPNR
Hkorma (	TPNPNPPP
Hkronenbourg 	PNOPTPPP
Hkuah 	OMOPUPPP
Hkueh 	PLRPSOPP
Hkulcha 	PSOPMMSP
Hkun 	NOWPKPPP
Hkurkure 	MNSPNPTP
Hlababdar 	OPPPPVKP
Hlager 	TOOPQNPP
Hlaksa 	TNRPLMSP
Hlaksa with	PKVPOPPP
Hlamb 	MNKP[PPP
Hlarge 	MOROPOPS
Hlasagna 	WSLPKPOP
Hlatte 	UQXQDQMO
Hlatte ,	PRRPKMUO
Hlatte and	VPPPOKPP
Hlatte with	SLTPNQPP
Hlay 	OIQPWPPP
Hlayer of	KOWPPPPP
Hlayered with	OMVPOPPP
Hlayover in	WLMPPPPP
Hleaf ,	KPTPPPPP
Hlean 	JPPPWPPP
Hleek 	MMOPWPPP
Hleft 	UONRPLMS
Hleftover 	JQZOLPPP
Hlemak 	PNUPMPPP
Hlemon 	QHHP]PPQ
Hlemon ,	MPSPPPQP
Hlemon and	QMLPWOPP
Hlemongrass 	PPHPXPNR
Hlentil 	OLRPTPPP
Hless 	PNIPYPPP
Hlettuce 	NSVPIQPP
Hlettuce ,	SPPPMPPP
Hlettuce and	LSTPLRPP
Hlevel 	PPOPYNKO
Hliangpi 	NMVPNPPP
Hlight 	LPQOTPQP
Hlight and	PMMPVPPP
Hlightly 	QMOPTPPP
Hlike 	PKNOPMXS
Hlike ,	KNROPWOO
Hlime 	TLIPYPOP
Hlittle 	RNQOQOPO
Hliver 	OOUPLPPP
Hllaollao 	PPPPNPSP
Hloaf 	RSNPNPPP
Hlog 	GPPPPYPP
Hlolly madewith	LOUPPPPP
Hlong 	LOLPZPPP
Hloofah 	PTRPKPPP
Hlorraine 	PRNPLPTP
Hlost 	UPPPPKPP
Hlotus 	ROLPTPPP
Hlow on	SNPPPPPP
Hlowsalt ,	OPLPVPPP
Hlowsugar 	RNTQJPQO
Hlox 	KTOPQPPP
Hlunch 	KSNOPOOV
Hlunch ,	WOPPPKPP
Hlunch _	KUPPPPPP
Hlunch of	IWPPPPPP
Hlunch with	UMNPPQPP
Hluscious 	LUPPPPPP
Hluwei 	POUPLPPP
Hm 	GPYPPPPP
Hm and	ONNPVPPP
Hmac and	PMPPTPPP
Hmacaron 	SRSPIOPP
Hmacchiato 	OPXPLOOP
Hmackerel 	NRRPKTNP
Hmackerel and	PKOPVPPP
Hmackerel on	PUPPLPPP
Hmade 	G^OPPMOP
Hmade with	NKYOPQOP
Hmaggi 	QNPPSPJS
Hmagic 	SPQPKPRP
Hmake 	YKOPPNPP
Hmaking 	UKPPPPPP
Hmalatang 	OMXPLPPP
Hmamak 	MOUPOPPP
Hmanaged 	LPPPPQPT
Hmanchurian 	PNVPLPPP
Hmango 	NLLP\\NQP
Hmango ,	VQMPLQPP
Hmantou 	PPPPOULP
Hmaple 	QMKPXQNP
Hmarinated in	MNVPOPPP
Hmarksandspencer 	LOOPVPOP
Hmarmalade 	RTPPKPPP
Hmarrickville 	TPMPOPPP
Hmartini 	TOQPNOOP
Hmartini with	PLVPOPPP
Hmasala 	UPLPNSNP
Hmasala and	PTLPPPPP
Hmash 	PWPPIPPP
Hmash ,	OULPNROP
Hmasin 	PSPPLQPP
Hmatcha with	PNRPOPPP
Hmate 	QPVPIOQP
Hmatzo 	MSOPRPPP
Hmayam with	PULPPPPP
Hmaybe 	IOOOOQXQ
Hmcdonald 	LOOPUQOP
Hmcmuffin 	OQPPPTLP
Hmcnugget with	PSOPNPPP
Hme 	LONPRWOP
Hmeal 	XJWPLNNP
Hmeal on	WNOPPMPP
Hmeal with	PGZPOQPP
Hmean 	LNVPPPPP
Hmeat 	NLTQSNPP
Hmeat ,	OPJPWPSN
Hmeat , and	PLOPUPPP
Hmeat , madewith	PPNPTPPP
Hmeat and	MKOPZPPP
Hmeatball 	MOMPVMTP
Hmeatball ,	UQNPLPPP
Hmeatloaf madewith	PPKPUPPP
Hmedium 	LOMSUPPP
Hmedium with	PULPPPPP
Hmee 	OLWPNOQP
Hmee with	THTPPPPP
Hmeiji 	ONOPWPOP
Hmein , with	PPHPXPPP
Hmelt 	TQRPHOSP
Hmelt on	ROSPMPPP
Hmenma 	PPVPJPPP
Hmentaiko 	PONPTPPP
Hmeringue 	POVPLPPP
Hmerlot with	VMNPPPPP
Hmi 	PLUPOPPP
Hmian 	SOQPLPPP
Hmilk 	PPROMOSP
Hmilk (	OPMPUPPP
Hmilk ,	SNTPLOPQ
Hmilk , with	PVJPPPPP
Hmilk and	PTLPNSOO
Hmilk with	RHUPQQPP
Hmillet 	PKNPWPPP
Hmilo 	NOQPSRMP
Hmince 	PTRPJQOP
Hmince +	PLTPPPPP
Hmince ,	SOTPMOOP
Hmince and	PTRPJPPP
Hminced 	PPKPVPPP
Hminestrone 	UPPPLPPP
Hmint 	OKPPWPPP
Hminus the	CNJfOPPP
Hminute 	QLNPVPPP
Hmiso 	NMMPYPOP
Hmisugaru with	PJVPPPPP
Hmix ,	OOLPUPPP
Hmix of	OOWPLPPP
Hmixed 	QMPPSOPP
Hmixian 	PNTPOPPP
Hmixture with	PPMPSPPP
Hmochi with	NWLPPPPP
Hmom 	HSPPUPPP
Hmomo 	MPTPOMSP
Hmore 	NUKOPRQP
Hmorning 	SLPPPQPP
Hmorning ,	QQPPPLQP
Hmortadella 	PSRPKOQP
Hmostly 	JOXOPPPP
Hmozzarella 	PNPPQOQP
Hmudde 	PTNPNMSP
Hmuesli 	QSPPKPRP
Hmuesli with	NWNPMPPP
Hmuffin 	RWNPIQOP
Hmuffin ,	ONLPWPPP
Hmukbang of	VJPPPPPP
Hmultigrain 	OMQPTPPP
Hmushroom 	PNQPQQJT
Hmushroom , with	PWLPMPPP
Hmushroom and	ONOPUPPP
Hmutton 	OLQPUPMS
Hmy 	YVJNMNOO
Hmyself with	MPPOPWOO
Hnaan 	PRPPNUKP
Hnacho ,	QNKPTPSO
Hnana 	TPSPIPPP
Hnando 	LNPPZOMP
Hnasi 	NYNPKMTO
Hnear the	TNNPPPPP
Hneed 	TLPPPPPP
Hnest 	OVMPOKSP
Hnew 	WLMPRPPP
Hnibbled 	JSPPPSOP
Hnibbled on	MPPPPTPP
Hnight 	OTNPPPRN
Hno 	IGHmSMMO
Hno .	WPOPRKNP
Hno _	JPOYOPPP
Hnonfat (	OPMPUPPP
Hnonfat )	PLPPTPPP
Hnonfat with	PULPPPPP
Hnoodle 	SOXOINQO
Hnoodle _	RJOPUPPP
Hnoodle in	RNRPOPPP
Hnoodle with	RNRPPPOP
Hnot 	]MLLSNNP
Hnot so	PLPPTPPP
Hnot the	TPPPPPLP
Hnugget 	NRPPLPTP
Hnumber 	VPPPPKPP
Hnut , with	PMOPTPPP
Hnut and	NIQPXQPP
Hnutty 	KWNPPPPP
Ho 	MOOPUQPP
Hoat 	UNROQMOO
Hoat ,	TLPPPRPP
Hoatcake with	OWKPOPPP
Hoatmeal 	WVKPKQMP
Hoatmeal and	SOSPJPPP
Hoaxaca 	PPJPVPPP
Hochazuke 	OMVPNPPP
Hoden 	PNUPMOQP
Hoff the	SONUOPLP
Hoffered 	VNPOPMPP
Hoffice 	TQNPPNNP
Hoh ,	KPPPPUPP
Hoiko 	ONUPNPPP
Hokonomiyaki 	NNVPMPOR
Hold 	ROKPWPNP
Holipop 	PNWPLPPP
Holive ,	SOOPOPMS
Homelette 	XSLPKSLP
Homelette , with	PGLP]PPP
Homelette with	PWOPKPPP
Homurice ,	PNRPOPPP
Hone 	OORPTPLP
Honigiri 	OTOPKPRP
Honigiri with	PKUPPPPP
Honion 	QNXOKOQP
Honion , with	OUKPPQPP
Honion and	OMWPNPPP
Honion on	MOSPNTPP
Honly 	ESOPPSYN
Hoolong 	QNUOONPP
Hopened 	SPPPPMPP
Horange ,	UPOPLNQQ
Horeo 	UOMPRPMP
Horiginal 	MOLPXPPP
Horiginal with	PVMPNPPP
Hour 	TNOPPPOP
Hout 	LTORPOPQ
Hout of	]GQOPQLP
Hout of the	VPPPOOLP
Hout the	LML\\OPPP
Hover 	DWTMOXMP
Hp 	TPPPPLPP
Hpack 	SSSPJPNP
Hpacked with	PLTPPPPP
Hpadang 	SLXPJOPP
Hpancake 	RUNPKNRP
Hpancake -	TSJPOPPP
Hpancake with	OZLPLPPP
Hpandan 	PPJPVPPP
Hpanera 	OOOPUOOP
Hpaper 	TOPPPLQP
Hparatha 	PTNPKMVP
Hparatha with	NXKPOPPP
Hparmesan 	QPTPLRMP
Hparmesan with	MSNPNTPP
Hparotta 	PTQPKLTP
Hpassed on the	UMOPPPPP
Hpast 	\\OPPPILP
Hpasta , with	PLNPWPPP
Hpasta and	SSPPKPPP
Hpaste 	PSTPJPPP
Hpastrami and	OKOPVPPP
Hpastrami on	OMLPYPPP
Hpastry ,	MPMPVPPP
Hpatty 	OVMPNQOP
Hpav 	UPOPMPPP
Hpav ,	PLTPPSOP
Hpav with	PJWPNQPP
Hpea ,	QMOPUNOQ
Hpeach 	QMMPVOPP
Hpeach ,	WPQPLMPP
Hpeach and	QSPPMPPP
Hpeach in	OOUPMPPP
Hpeanut 	RLOPUQMQ
Hpeanut and	QSOPOPPP
Hpear 	UPMPOQNP
Hpearl 	OLNSTPQP
Hpecan 	QOPPTLPP
Hpeeled and	ROTPKPPP
Hpepper 	POMPUPPP
Hpepsi 	OONPUPPP
Hpesto 	NPOPSPMS
Hpho ,	UOMPOPPP
Hpho with	OLWPOPPP
Hpick 	PPOPXLNP
Hpickle 	PQUPLRMP
Hpickled 	PNIPZPPP
Hpico 	PPRPMPPP
Hpie 	RPKPOSRP
Hpie ,	QLPPTLSP
Hpie with	NUOPOPPP
Hpig in	MONPWPPP
Hpigeon 	ONMPVPPP
Hpilgrim 	PMMPVPPP
Hpillowy 	LVOPOPPP
Hpineapple 	NOQPSPPP
Hpink 	PMPPTPPP
Hpiping 	UMPPOPPP
Hpita 	PVNPLRNP
Hpita with	PLUPPPPP
Hpizza 	TPOPMNRP
Hpizza ,	KRPPSOQP
Hpizza with	NLPPUPPP
Hplain 	NOQOUPNO
Hplantain 	OOTPMPPP
Hplate 	TPOPMPPP
Hplate of	MPUPMRPP
Hplate with	OF]PNPPP
Hplatter 	PNXPJPPP
Hplatter with	PJWPPPPP
Hploughman with	PJVPPPPP
Hplum 	OPSPKOTP
Hplump 	LVPPPPPP
Hpm 	MRPPPQOP
Hpng 	PKXPMPPP
Hpocket ,	PNMPVPPP
Hpoh 	PNLPVPPP
Hpok 	OORPMRQO
Hpoke 	JOPPWPPP
Hpoke with	PLTPPPPP
Hpollo 	NOOPUPOO
Hpongal 	RTPPKPPP
Hpopcorn 	RROPLSNP
Hpopcorn ,	MNPPUORP
Hpopcorn and	TPPPNOPP
Hpork 	QMPOVNPO
Hpork ,	PMRPROLT
Hpork and	OJQPWPPP
Hpork with	POMPUPPP
Hpot 	RQSPJPQO
Hpot of	PLVPNPPP
Hpotato 	NSOOROPO
Hpotato ,	OKTPSOPQ
Hpotato and	OLSOSQOP
Hpotpy 	UPPPNPMP
Hpotpy ,	NPTPMOSP
Hpotpy with	UOQPPKPP
Hpoured 	UOPPPLPP
Hpowder 	TQTPHQNP
Hpower 	LPPPTPPP
Hprepared 	JPPORUPP
Hprepped 	VJPPPPPP
Hpretzel ,	KONPYPPP
Hpretzel with	PWMPMPPP
Hpringle 	QOVPJPPP
Hpringle ,	TPNPNPPP
Hprotein 	TMVPPNKP
Hprovolone 	NOYPIPRP
Hprovolone ,	NPSPPPNR
Hpudding 	XPMPNPNP
Hpuff 	RNTPJNSP
Hpuffed 	PPKPUPPP
Hpulao 	OWOPKRNP
Hpumpkin 	QMPPSQOP
Hpumpkin and	PLPPTPPP
Hpupusa 	OMRPRPPP
Hpupusa with	LTPPPPPP
Hpure 	TMOOQPPP
Hpuree 	PUPPLPPP
Hpuri 	NVRPJOQP
Hput 	KRPPPPPT
Hput in	KORPPTPP
Hq 	UPPPOMPP
Hqingtuan 	PNTPMNSP
Hqty 	JPPPPPWP
Hquartersugar 	PPUQKPPP
Hqueso with	PTLPPPPP
Hquitting 	TOONPPPP
Hr -	OPPPULOP
Hraita 	SUOPISMP
Hramen 	MPVPKPQP
Hramen in	WNOPOMPP
Hramen with	PKSPQQPP
Hramyeon with	PSMPPQPP
Hraspberry 	NNLPXSMO
Hraspberry ,	RPQPMQPP
Hratatouille of	PPUPKPPP
Hravioli 	QPRPMNRP
Hravioli ,	PLWPMPPP
Hravioli , with	PMNPUPPP
Hraw ,	PVMPMPPP
Hreading 	TNOPPPPP
Hready 	LPNPXPPP
Hreally 	WNOPOPMP
Hred 	SIMO\\OMP
Hred /	PMOPTPPP
Hreducedfat 	PLOPUPPP
Hreese 	MPPPWPLP
Hrefresher 	PPUPLPPP
Hregular 	LUNPRPQO
Hregular ,	SPOPPLSN
Hregular with	PTLPPPPP
Hrelished 	KPPPPUPP
Hrendang ,	PJVPPPPP
Hresist 	KPPPPUPP
Hrestaurant 	QKTPNORP
Hreturned the	ULOOPPPP
Hrhubarb 	PUPPJPPP
Hrhubarb and	OKSPSPPP
Hrice 	RUQPHNRP
Hrice ,	OOSONQMT
Hrice , with	OLKP\\PPP
Hrice ¶	TLPPPPPP
Hring 	OXOPJQOP
Hripe 	KXQPNPPP
Hrisotto 	WPQPINRP
Hristretto 	PPWPJPPP
Hrm 	UPPPPPKP
Hroasted 	OOKPXPOP
Hroasted with	PUKPOPPP
Hrojak with	PLTPPPPP
Hroll 	LPTPMTPO
Hroll +	OTNPOROO
Hroll with	OLXPMPPP
Hrolled in	ML[PNPOP
Hrolled with	PLUPPPPP
Hrooibo 	PKPPUPPP
Hroot 	OLMPXPPP
Hrose 	QOLPTPQP
Hroti 	STNPJROP
Hrotten 	VKOPPPPP
Hround 	JSUPQOPP
Hround ,	MPPPPPTP
Hruffle 	PMOPTPPP
Hrum and	PKMPYPPP
Hrxbar 	PLWPMPPP
Hryvita with	PWLPOPPP
Hsabzi 	PSQPMTJS
Hsad 	JSPPPSPP
Hsage 	OLNPWPPP
Hsage ,	OPPPPOUM
Hsagu 	UROPNPLP
Hsaid 	NPPPPSRM
Hsalad 	SPTOKSMO
Hsalad ,	POKPUSOO
Hsalad , madewith	OOHP\\PPP
Hsalad , with	SOJPSPPP
Hsalad and	QVNPLPOP
Hsalad madewith	TORPKPPP
Hsalad with	PGZPQPOP
Hsalami 	PWQPHQOP
Hsalmon 	QMOPRRNP
Hsalmon _	MNOPWPPP
Hsalmon with	PUKPOQPP
Hsalt 	QLKP[ONO
Hsalt and	SNMPTOOP
Hsalted 	ONKPYPPP
Hsambar 	PWNPKPPP
Hsamgyeopsal with	PSNPOPPP
Hsamgyetang 	SOSPJPQP
Hsamosa 	RQPPJPRP
Hsan 	MMMVRPPP
Hsandwich 	SSROHPSN
Hsandwich (	PPTPMPPP
Hsandwich ,	UONPLQQO
Hsandwich , on	OOMPUPPP
Hsandwich , with	OOMPVPPP
Hsandwich and	SVNPLOPP
Hsandwich madewith	POTONQOO
Hsandwich on	NMVPQPOP
Hsandwich with	NH\\PNROP
Hsandwiched with	PKUPPPPP
Hsangria with	TMPPPPPP
Hsardine ,	MPVPMPPP
Hsardine on	PMOPUPPP
Hsauce 	QQOOMUMR
Hsauce ,	RPLOSONR
Hsauce _	LNOPWPPP
Hsauce with	NPNPSQPP
Hsauerkraut 	QSRPKNRP
Hsausage 	MOMPVPQP
Hsausage ,	LOUPOROP
Hsausage and	PLRPTPOO
Hsausage in	OOVPPNOP
Hsava 	MNOPWPPP
Hsavoured 	LPPPPTPP
Hsay 	RNPPPOUM
Hsayur 	NLOPWPPP
Hscallop 	SNSPLORP
Hscampi and	PMPPSPPP
Hscone 	RTPPLPNP
Hscoop 	MNTPRPPP
Hseafood 	ONNPUPPP
Hseat 	WOPPPMNP
Hsecond 	LQOPQNTP
Hseed 	LSNPSPQP
Hseed (	NOVPNPPP
Hself 	MPPPTPPP
Hsemi 	PNMPVPPP
Hserved 	NPPPPRPP
Hserving of	J_NONLPO
Hsesame 	QMIPZPOQ
Hset 	MPXPNPNP
Hset with	PJXPOQPP
Hseveneleven 	SMOPUPMP
Hshacha 	PPMPSPPP
Hshake 	RMYPISMP
Hshandy ,	UPPPPMOP
Hshandy of	PPTPLPPP
Hshaobing with	PTOPMPPP
Hshaved 	POJPWPPP
Hshawarma 	QONPTPMP
Hshepherd 	OPIPXPPP
Hshish with	PUOPMPPP
Hshort and	TOOPOPPP
Hshredded 	PNKPWPPP
Hshrimp 	ONOPUOQP
Hshrimp ,	QPRPMQPP
Hsiakap 	POPPUONP
Hside 	KPPPTRPP
Hside of	OXIPPPPP
Hsilky 	MUPPNPPP
Hsilver 	POOMUPOP
Hsimmered 	KTRPPPPP
Hsimmered in	OMTPPPPP
Hsince 	WNNPOPOO
Hsingle 	NNOPPQTP
Hsixinch with	PIWPOPPP
Hsize of	TPPPPMNP
Hsized 	KPPPPUQP
Hskewer 	TTOPLONP
Hskinless 	PVONLPPP
Hskinless ,	MQOPTPPP
Hskip the	NMNXOPPP
Hskipped the	UGOWOPPP
Hskyr 	STQPIPOP
Hslice 	QSQPKOQP
Hslice with	OTMPOQPP
Hsliced 	NOLOYPOP
Hslider 	PPVPNONP
Hslow 	QPLPTPPP
Hsmall 	KNOOOQUT
Hsmall with	OVJPORPP
Hsmoked 	PNNPTPPP
Hsmoky 	KWOPPPPP
Hsmoothy 	TQRPFRQO
Hsmoothy with	OIYPNQPP
Hsnack 	KWNPQPOQ
Hsnacked on	KUOPPRPP
Hsnapper 	PWPPJPPP
Hsnapple 	PKOPVPPP
Hsoaked in	TKRPOPPP
Hsoba 	ORTPKORP
Hsoba with	RJWPPNPP
Hsoft 	KRNPVOPP
Hsome 	CcNONPPP
Hsoreen 	ONPPVPMP
Hsorry 	LPPPPNVP
Hsoup 	ZTPPCTMN
Hsoup ,	PQLPSQQO
Hsoup and	TRPPKQOP
Hsoup madewith	NMWPOPPP
Hsoup with	PLWPNQOP
Hsour 	RMIPYPPP
Hsour with	PJVPPPPP
Hsourdough with	PTMPOQPP
Hsoy 	OLLP[ONR
Hsoyjoy 	POVPKPPP
Hspaghetti 	SRPPKPPP
Hspice 	POLPUPPP
Hspicy 	TSJPOPPP
Hspilt 	VOPNPPMP
Hspinach and	SJQPSPPP
Hsponge 	SPSPLOPP
Hspread ,	PLNPVPPP
Hsprout 	ONTPLPRP
Hsquash 	TOLPPQOP
Hsquash with	RVIPOPPP
Hsquid with	PULPPPPP
Hst 	TJNPUPOP
Hstale 	PPLPTPPP
Hstar 	NPOPVNPP
Hstarbuck 	PNOPPPTP
Hsteak with	OVKPOPPP
Hsteamed 	PMPPSMSP
Hsteamed in	WOJPPPPP
Hsteamed or	PPLPUPPP
Hsteaming 	LPPPOVPP
Hstew 	TPPPOPMP
Hstew with	QKXPLPPP
Hstick 	QTPPJQQP
Hstill 	WPNPOMPP
Hstirfry 	POIPXQOP
Hstirfry with	ONWPMPPP
Hstole 	HPPPPWQP
Hstone 	UPOPPPLP
Hstore 	NKNPZPPP
Hstore _	PKPPUPPP
Hstrawberry 	TMJOWNQP
Hstrawberry _	NNNPVPPP
Hstrawberry and	PKSPSPPP
Hstreet 	UNOPQPOP
Hstrength 	MPSPSPNP
Hstudded with	PLUPPPPP
Hstuffing 	PRSPLPPP
Hstuffing ,	OQKPUPPP
Hstyle with	PTMPPPPP
Hsuan with	PTLPPPPP
Hsub 	PNQPLOVP
Hsubstitute ,	OOLPVPPP
Hsubway 	OPPPVNMP
Hsuch 	WPPPPIPP
Hsuey ,	KONPWPPP
Hsugar 	PMPQTOOO
Hsugar with	OVLPPPPP
Hsugarfree (	OPKPWPPP
Hsugarfree with	PUKPOPPP
Hsultana 	RUOPKPPP
Hsun 	ULPPPPPP
Hsundae with	PKUPPPPP
Hsunny 	LPPPUPOP
Hsup 	PNMPVPPP
Hsup with	PUKPPPPP
Hsuper 	TNKPXNNP
Hsurf and	MPPPTPPP
Hsushi 	POJPZONP
Hsushi with	VLOPOPPP
Hsweet 	LOCPcOPP
Hsweet ,	VKOPPPPP
Hsweet and	NOIP[PPP
Hsweetened with	NJNPZPPP
Hswiss 	SMSPNPPP
Hswiss on	MNOPVPPP
Hsyrup or	PLPRSPPP
Ht 	RQPPULMP
Htabbouleh 	UQOPKPPP
Htable 	VOPPPLPP
Htaco with	NNVPOPPP
Htaiyaki 	POVPKPPP
Htake 	NPPPVPMO
Htall 	OTOOOOPP
Htam 	RNUPKPPP
Htamagoyaki 	PVPPJRNP
Htanghulu 	PNTPMOQP
Htangy 	NTRPLPPP
Htart 	UPOPLPPP
Htart ,	TMNPSOPP
Htartare 	OUPPLPPP
Htea 	UNVOMNNO
Htea and	UQPPNLRP
Htea with	PSRPLPPP
Hteddy 	PPPPMPUP
Hteishoku 	PMWPMPPP
Hteishoku with	PKVPPPPP
Htelur 	LQNPWPNP
Htempeh 	PUQPKPPP
Htender 	NTNPMPTP
Htexa 	NPJPXPPP
Hthali 	PSPPKSNP
Hthali with	PHXPPPPP
Hthat 	LPVORPNO
Hthem 	VMOPPOOP
Hthepla 	NVPPLPPP
Hthepla with	OTNPPPPP
Hthere 	VPPPPJPP
Hthick 	MOHP\\PPP
Hthickened with	OMTPPPPP
Hthigh 	TQQPMPNP
Hthigh and	LUQPNPPP
Hthin 	OQJPWQPP
Hthin with	PVJPOPPP
Hthose 	VQOPPMMP
Hthrough 	JOSPPTNS
Htikka 	PMNPUPRP
Htill 	XPPPPKNP
Hto 	XKLPOSPO
Hto the	YJOOOPOP
Htoast 	WXKPHPPO
Htoast ,	VPLPNSNO
Htoast and	RWOPIPPP
Htoast with	QZJOLSNO
Htoasted 	PNLPVQPP
Htoasted with	OUMPOPPP
Htoasty 	TUPPKPMP
Htoday with	TLPPPPPP
Htofu _	NKOPXPPP
Htofu with	PUIPRPPP
Htokyo 	PMNPVPPP
Htomato 	LQQORPRO
Htomato _	PIOPXPPP
Htomato on	OLRPRQPP
Htomato with	PWMPLPPP
Htoo 	YNLPOPPP
Htook 	LMPPPPXO
Htop 	TORPNMPP
Htopped with	MWMPOQPP
Htorta 	TOOPMPPP
Htortelloni with	PULPPPPP
Htortilla ,	LOVPOPPP
Htossed with	OOSPPPPP
Htouch the	TKOROPPP
Htree 	LPPPTPPP
Htrimmed and	NPVPMPPP
Htsukemen 	OPOPNPTP
Htteokbokki 	SLNPRPQP
Htteokbokki with	SIUPOPPP
Htteokguk with	PJVPPPPP
Htuna ,	QQSPLPPP
Htuna _	MNOPWPPP
Htuna and	PMQPSPPP
Hturkey and	PMOPTPPP
Hturkey on	VOTPMLPP
Hturkish 	KOSPSPPP
Hturmeric 	ROTPLPPP
Hturnover or	OMPPUPPP
Htype ,	KPPPVPPP
Htzatziki 	PUOPLPPP
Hudon 	URSPJOMP
Huh 	HQPPPYPP
Hultra 	LPLPWPPP
Hum 	IRQPPTPP
Humaibo 	PNWPKPPP
Huncooked )	PPPPPTMP
Huncrustable 	PNWPLPPP
Hunder 	LKZOOSMP
Hupma with	PMSPPPPP
Hupon 	KPPPPVOP
Hus 	KSPPPTNP
Husal 	PSOPNTLP
Husual 	IVSPOPPP
Huttapam 	PTOPMPPP
Hvada 	OVMPMNTP
Hvanilla 	QLMPVPPP
Hvanilla ,	PKOPUPPP
Hvanilla with	OTJPRPPP
Hvegemite 	OOOPSTMP
Hvegetable 	QKQPUONR
Hvegetable (	PPMPTPPP
Hvegetable ,	MNMPZOMS
Hvegetable with	PXIPOPPP
Hvermicelli 	PJOPWPPP
Hvery 	UOMPQOPP
Hvieja 	OULPPPPP
Hvinegar 	MMRPTOPP
Hvodka with	PLTPPPPP
Hwaffle 	WRPPJOOO
Hwaffle with	OUMPNQPP
Hwagamama 	PMPPTPPP
Hwalnut ,	TPOPMNSP
Hwang 	OLOPVPPP
Hwant 	WQNPRIPP
Hwanted 	ZIPPPNPP
Hwas 	KTRONRQN
Hwasabi 	PJPPWPPP
Hwatching 	WONPPMPP
Hwater _	NMNPWPPP
Hwedge 	SUOPHPQP
Hweek 	VPPPPKOP
Hweetbix 	SPNPONRP
Hweighed 	IPWPPPPP
Hwell 	JPRPQPTO
Hwendy 	LOOPUQOP
Hwent 	XLPPPLPP
Hwere 	JXQPPPPN
Hwheat , with	PNLPVPPP
Hwhey 	MOTPMOSP
Hwhipped 	ONLPYPPP
Hwhite 	OOJPXPQP
Hwhite , with	PPLPTPPP
Hwhite with	SQKPSOPP
Hwhole 	SLLPXPON
Hwholemeal 	PRLPRPPP
Hwholemeal ,	MONPXPPP
Hwide 	PPKPUPPP
Hwild 	PKNPVPPP
Hwine 	TPMPROOP
Hwing and	PTPPLPPP
Hwing with	MQNPUPPP
Hwingstop 	NORPMNUP
Hwithout 	DMJfQOPP
Hwithout the	JML^OPPP
Hwonton in	NMVPPPPP
Hword 	TNPNPPPP
Hworth of	NTNPPPPP
Hwrap 	ZRPPFQNO
Hwrap ,	RTNPOOOP
Hwrap in	UPMPPPPP
Hwrap with	TIWPNQNP
Hwrapped in	JL\\POPPP
Hwrote 	TPPPPOMP
Hy 	LOWOPPPP
Hyakisoba 	RPRPLPPP
Hyakitori 	PQUPIQOP
Hyakult 	KRPPUQNP
Hyellow 	PNMPWPPP
Hyen 	VPPPNPMP
Hyerba 	MPPPSPPP
Hyochi with	OUMPNRPP
Hyogurt 	OVQPKSNO
Hyogurt and	NUQPMPPP
Hyogurt with	OZGPQQPP
Hyolk 	RNUPKPPP
Hyoplait 	PURPJPPP
Hyorkshire 	MOOPUPPP
Hyoufoodz 	NMPPUPPP
Hyoutiao and	OUPPMPPP
Hytf 	PPVPJPPP
Hzongzi 	PNUPMPPP
Hzosui with	PLUPPPPP
H两餸饭 	PLYPLPPP
H乌龙奶茶 	PPTPNOOP
H冒菜 	PLTPPPPP
H剩 the	VPPPPOLO
H叉烧饭 	PPUPPLOP
H唐扬げ定食 	PPUPPLPP
H小龙虾 	KUPPPPPP
H手抓饼加蛋 with	PULPPPPP
H排骨便当 	RLWPMOPP
H放 	KPRSPPPP
H海南鸡饭 	SMOSMPPP
H炒青菜 	PSPPMSNP
H点 	WPOOOPLP
H烧肉 _	PLOPUPPP
H番茄炒蛋 	SSOPKRNP
H米粉汤 	PVNPMPPP
H艇仔粥 	PWPPJPPP
H花生厚片 	PVPPKPPP
H菜 	OQRPNPPP
H萝卜糕加蛋 	PPPPPVKP
H要 	MNPVPPPP
H谭仔米线 	NOXPLPPP
H走 	JPPWPPPP
H酒酿 	OPPPUOMP
H酸奶碗 	POUPLPPP
H里 	WPJOPPPP
H食咗 	JPPPPSSP
H香干 	PUMPMPPP
H黄焖鸡米饭 	PMWPLPPP
H양 _	PPLPTPPP
I #0.003	OMQPPOTP
I #0.02	VJPPPPPP
I #0.03	WKOPPPPP
I #0/02	VJPPPPPP
I #01	NTLORMTO
I #01size	LSPPQPPP
I #02	WPNONKSO
I #03	\\PLOMJRO
I #04	ZOMONMOP
I #05	VLMORQPO
I #exactg	I_ONPLPN
I #exactkg	YKOPNPPP
I #exactml	ISTPOQQP
I #exactoz	SIVPOPPP
I #unitbag	ONNPUPPP
I #unitblock	MOUPNPPP
I #unitbottle	NKNPYPPP
I #unitbowl	MTNPPSNP
I #unitcup	LVROOOOO
I #unitglass	LWOPNPPP
I #unititem	KWNPOORP
I #unitpack	ONLPWPPP
I #unitpiece	RIMPYOQP
I #unitplate	LNWPPPPP
I #unitpump	QNTPLPQP
I #unitserving	ORNPQPQP
I #unitslice	KWPPPOOP
I #unitteaspoon	OYMPKPPP
I #w0half	PUQPLLRP
I #w0shared	HTPPSPQP
I #w1	WMUOJIWO
I #w2	SNOPNTOP
I #w2a	UKPPQPOP
I #w3	XNNPOONP
I #w4	\\OOPNJOP
I #w5	XOPPOLOP
I #x2	KTJPWPPP
I 5%	KRPPSPPP
I 9%	PPTPMPPP
I a	_NLOOMNO
I about	UMOPONRP
I abv	VPKPOPPP
I achar	PUKPPOQP
I added	HRMRZOOO
I after	KXLOOOTO
I again	UNOPPOPP
I ah	KUPPPPPP
I aioli	PVMPMPPP
I aka	MMOPWPPP
I alien	KPPPUPPP
I all	QPMPRPKU
I almond	HPPORYOP
I altogether	NPPPPMQU
I am	]MOPOKMP
I americano	OTLPPMUP
I apple	LPQOOVPO
I applesauce	PTMPOQOP
I are	ZIOPOPPP
I arugula	SRKPPPPP
I as	UPPPLPPP
I asam	OUPPLPPP
I asize	UQNPLPPP
I asleep	VONPOMPP
I at	MUPNQKUO
I ate	SNRPOPPP
I aunitcup	VOOPLPPP
I aunitpiece	TLPPPPPP
I avocado	OKLOL\`NO
I ayam	OSOPOPPP
I babybel	KRNPOWPP
I back	TOOPOPPP
I bacon	VMQOOQMO
I bad	[PPPPGNP
I badam	NOPPPTOP
I bag	SLOPNRSO
I bagel	JKPPZTOO
I baguette	NJNP[QNP
I bake	LVOPPNPP
I baked	PKQPPWMP
I banana	NKROL]NO
I banh	ULPPQOOP
I banquet	TLPPPPPP
I bao	NQMPTQPP
I bar	OXKOTMOO
I bara	NPOPPWLP
I base	KNYPNPPP
I basil	OQOPQPPP
I batata	OUOPLSOP
I batch	QLOPTPPP
I bath	UMPPNPPP
I batter	NLZPLPPP
I battered	OOSPOQOP
I battery	UKPPPPPP
I bc	LUORNPPP
I bean	PRSPNNOO
I beef	NJXOSPOO
I been	JVPPPPPP
I beer	RTPPPLOP
I belly	QJYPLPPP
I bento	RJOPUNPR
I between	NMYPNOOP
I bhaji	RQQPMPOP
I bibim	KQTPPPPP
I bing	OQVPKPPP
I biscuit	OPNPUKSP
I bit	VJQPQPOP
I bite	JSOPTPPP
I bitter	PNVPKPPP
I black	LZQOIPQO
I blackberry	PTOPLROP
I blanched	POPPQLTP
I blonde	RMPPQTMP
I blood	QPQSNMPP
I blue	QPOPPULP
I boat	MMVPPPPP
I boiled	POPPKVQP
I bok	PUPPLNQP
I bone	NMQPRSPP
I bowl	PILOXNSS
I box	XHNPSPPP
I boy	TJPPRPPP
I brain	VJPPPPPP
I breadstick	UKOPNSPP
I break	ZIPPOPOP
I breakfast	TLNORSMQ
I brioch	OIPPUSPP
I brisket	MTIPVPPP
I britannia	LPPPPTPP
I broccoli	PSPPLPRP
I broth	MN^PJOPO
I brought	[GPPNPPP
I brown	LROPRTLP
I browny	UONPTMMP
I bry	PTLPOPQP
I buck	UOPPOOOP
I buckwheat	VPMPONPP
I buffalo	SOMPPSNP
I bun	LJUOXPOP
I burger	HOOPZPOP
I burned	YOPPPMQK
I butter	LZQOMPOO
I buttered	TNOPRMPP
I buttermilk	PNPPPTOP
I by	YMMONRMQ
I cabbage	OXQPLMQP
I cactus	OULPPPPP
I caesar	NNOPTRPP
I caffeine	SPPPPPMP
I cake	ROQPWIOP
I can	NROPLPTP
I candle	UKPPPPPP
I candy	[JNPRLPP
I cappuccino	SNOPPPOP
I caramel	LNOPWMSP
I card	TLPPPPPP
I cardigan	UKPPPPPP
I carrot	RPVPJOQP
I cart	XLOPNPPP
I cashew	JQQPQTOP
I casserole	PLOPVOPP
I cereal	QTMPRLPP
I chaan	WOLPNPPP
I chai	PULPNPRP
I chance	UMPPPNPP
I chapati	UKPPOWJP
I char	VLOPOPPP
I chat	SMPPPOQP
I cheddar	MSRPOOQP
I cheese	MWSOQKNO
I cheesecake	UHRPRPPP
I cheong	MLXPOPPP
I cherry	NPPPOVNP
I chestnut	RMRPQNPP
I chia	PRQPLTNP
I chicken	MNUNZOKN
I chickpea	NOTPOPPP
I chili	LSUPMPPP
I chinese	URNPKPPP
I chocolate	JOUOWQLO
I chow	PSPPNPPP
I chowder	MVMPPPPP
I chutney	NZMPKNQP
I cider	OUOPMQPP
I cig	JVPPPPPP
I cilantro	VOPPLPPP
I cili	MUOPPPPP
I class	XLNPNPPP
I clementine	KOPPOWPP
I clif	MOPPPUPP
I club	ONOPUOOP
I cm	HPPPSOWP
I coated	OKUPTOOP
I coating	PLPPTPPP
I cob	PSNPOKVP
I cocoa	NLVPPPPP
I coconut	LTVPOLPP
I coffee	OZOOMLPP
I cola	OTSONMPO
I cold	YJOORLPP
I colour	QUPPPJPP
I combo	JUPPUPMP
I con	MWQPKPPP
I congee	JUNPTPPP
I cooked	SMOPOKUQ
I cooky	HXMPUNPO
I corn	LSOPPVLP
I cortado	OQOPPRPP
I costa	TNPPRMPP
I cottage	QMNPUOPP
I counter	UKPPPPPP
I couscous	MYOPPJRP
I covered	QLUPOPPP
I cow	NUOPOPPP
I crab	LOVPPRNP
I cracker	IXMPQROP
I cranberry	POUPMPPP
I crayfish	JMOPTVPP
I cream	LXRRLMOO
I creamy	NTLPUMPP
I creme	KSPQRPPP
I crepe	QMOPTPOP
I crisp	KRMPRUOP
I crispbread	LTPPOSOP
I crispy	SOTPNMPP
I croissant	LPMPVRPP
I crumbed	ONUPMPPP
I crumble	RNMPTPPP
I crust	ISSPXMNO
I cube	NUMPQPPP
I cucumber	NUMONSPO
I cumberland	LPPPPVOP
I cup	POMPOSRP
I cure	TPOPMPPP
I cured	POUPLPPP
I curry	LZKOROOO
I cut	OUOPPMPP
I cutlet	OOXPKPPP
I cutter	ULPPPPPP
I dahi	ORNPQKTP
I daikon	MUQPMPPP
I dal	PQTPMNQP
I dan	OVLPOPPP
I dark	MVOPOSMP
I day	]PNOQGNO
I de	NOVOPPPP
I decadent	JPPPPVPP
I deep	KPPPPUPP
I degree	PRSOONOO
I dessert	NNNPVSPM
I devil	KPPPPUPP
I dinner	]KNPLOPN
I dip	SRKPQPPP
I dipped	LNVPRONP
I dipping	OWLPOPPP
I dirty	JTPPPRPP
I dollar	VROPOMNP
I don	PKQPUPPP
I donne	KPPPPMXP
I double	MMLSUOQR
I down	XOPPPLNP
I dpo	VPPPPNLP
I dragonfruit	OPOPPTOP
I dressed	ULQPNPPP
I dressing	NKQQUQPP
I dried	JRQPQRPP
I drink	KQNPXPOO
I drive	VLOPPPPP
I drumstick	PLOPUPPP
I dry	IOPPWMVP
I duck	OJXPOROP
I during	KRPPTPPP
I dusted	TLPPPPPP
I each	PPOPOMUO
I easy	LTVPIQPP
I eaten	MONPVPPP
I eating	SOOPPPPP
I edamame	ORRPKQPP
I egg	JUUNNUMN
I eggplant	NNUPMSPP
I energy	]LMPOJPR
I episode	YPPPPHPP
I espresso	OJTPOTPP
I euro	WPPPPLMP
I everything	JPPPUROP
I extra	QMPQSQOP
I eye	TKPPRPPP
I f	VOPPPMPO
I fajita	LQPPSPPP
I fashioned	SNPPPPPP
I fastfood	UMPPPOPP
I fat	MOPSRLRR
I fen	LPZPMNOP
I feta	LOSPQPQP
I fever	VPOPPLPP
I fiber	LNOPWPPP
I fig	QTPPMPNP
I filled	EURPWMQP
I filling	MKVPSPPP
I firm	IURPPPPP
I fish	RSMQOMQP
I fishball	NMQPQSPP
I fishcake	SKOPSPPP
I flan	NRTPLPPP
I flatbread	PNPPSPPP
I flatmate	SMPPPPPP
I flavored	NJXPQPOP
I flecked	SMPPPPPP
I floss	OUJPRPPP
I flour	IOVOSTMO
I fluffy	IPPPPXPP
I focaccia	LQPPSPPP
I for	RRNNWMNO
I frappuccino	NNOPWNPP
I free	LTOPMSPP
I freekeh	UPNPNPPP
I fresh	OTQPPNNP
I fried	QULOMUNO
I friend	VPOPOLNS
I frijole	VPNPLPPP
I fritter	KRNPSQPP
I frozen	LRNPRUMP
I fruit	QQMPSNPP
I fry	RVMPLPNO
I fudge	OOVPLPPP
I full	MUSPNLRP
I fungus	OPUPLPPP
I game	SMPPPPPP
I garlic	TRNPNQMP
I gave	UNSPLOPP
I gazpacho	TLPPPPPP
I gelato	MSRPNPPP
I gin	IRPPSRQP
I gingerbread	KUPPPPPP
I glace	PKUPPPPP
I glazed	QMNPSRPP
I gnocchi	RLPPTNPP
I go	IOPPWTNP
I goat	PRMPNTOP
I god	PTPPPLPP
I gomen	OWNPLPPP
I good	JQPPNURP
I goreng	NYMPLPPP
I got	ZHOPPPPP
I grain	NTNPWIOP
I grape	RMOPMUQP
I gravy	OTWPKNOP
I greek	ULPORPNO
I green	NXMPOPOP
I grilled	RLPPQPRP
I ground	GZQPPPPP
I gruyere	PMTPPQOP
I gs	KOPPOWPP
I guacamole	VMPPNPPP
I gum	KXPPPMPP
I gyoza	KRNPOYMP
I gyul	KPPPPUPP
I h	\\OPPOJMP
I had	eINOJNNO
I haddock	QKTPPPPP
I hair	SLQPPPPP
I halfsugar	PNNPPPTP
I hallabong	NPPPPRPP
I ham	NNSPRPQP
I hand	OPOPUQLP
I har	MOPPPXMP
I harvest	LTPPPPPP
I hashbrown	KROPNXOP
I have	UMQPNPPP
I hazelnut	OQNPVLPP
I head	KSUPNPPP
I hearty	KPPPPUPP
I height	SONPPPPP
I herb	PPYPHPPP
I hill	YNJPOOPP
I home	USOPNLOP
I honey	RSQPHRPP
I hour	ZUOPNIKP
I hr	_MPPOILP
I hrs	]OPPOKKP
I hummus	SROPKTMP
I i	XOOOMOOP
I ice	KM\\PNPOP
I iced	FVRPTSLO
I icing	LLRPWPPP
I idli	POPPPQPP
I ikan	PWMPMPPP
I impit	PMSPPPPP
I ingredient	PYPPPGPP
I inside	NIVRRPPP
I instant	RMPPQSNP
I into	QPXPIPPP
I is	\\KKPPOPP
I island	JVPPPPPP
I it	RPORNONR
I italian	JQQPRSOP
I item	VPRPLPNP
I its	TNSPLPPP
I jambalaya	UJPPQPPP
I jan	VLNPPPPP
I jerky	PWNPLPPP
I ji	LUNPPPPP
I juice	MUPPPOOP
I juicy	LPPPPUPP
I junction	UOPPLPPP
I k	OQOPPKNX
I kacang	PRSPKRNP
I kaiser	NPPPMUPP
I kale	LXNPNPPP
I kaya	QOPPTMPP
I kcal	SLOPNPTP
I kesari	PPPPPTMP
I ketchup	QROPNOQP
I kia	PKWPNPPP
I kidney	QLNPUOQP
I kimchi	PWOPKOQP
I kind	SMSPKPRP
I king	RRIPRRPP
I kiss	UPNPNPPP
I kitkat	LSPPPQPP
I km	ZOOOPNMO
I kombucha	MNNPTRPP
I kong	KVPPOQPP
I korma	SPSPMMPP
I kuai	ZPPPONJP
I kueh	OOPPPXKP
I la	TLPPTMPP
I lady	PTNPNROP
I lane	^NJPJPPP
I large	LPSTNPPP
I lasagna	RORPQOPN
I lassi	PWKPNPPP
I late	PSSPMNPP
I later	VNNPPOPO
I latte	NSOOXLNO
I layer	RTPPSKNP
I lazy	TPPPONPP
I leek	LQUPOPPP
I left	TPPNPMRO
I leftover	WJOPOPPP
I lei	KUPPPPPP
I lemon	QTPORJPP
I lemonade	RTMPOPOP
I lentil	LVPPOOPP
I lettuce	QSUPINQP
I level	TNPPMPPP
I light	QONPUMPP
I like	UONQOOPP
I lindor	LPPPPUOP
I little	UOOPNPPP
I loaf	JTRPPPPP
I loquat	KPPPPUPP
I lot	RPPPPJSP
I lotus	OLRPPSOP
I lowsugar	LUPPOPQP
I lunch	[LMPMMPQ
I mac	OUNPOPPP
I macchiato	LOPPRTPP
I mackerel	LSRPOPPP
I made	MOPPTPQP
I mandarin	MPPPPVMP
I mango	LWTOLQNO
I margarita	SLPPOSPP
I margherita	KRPPSOQP
I market	TPMPOPPP
I martini	NUPPPNPP
I masala	MTQPPOPP
I mash	OTOPMOSP
I matcha	QLPPRRQP
I mate	KTPPPRPP
I maybe	ONPPPNVO
I mayonnaise	ORWPIOQP
I mcnugget	OVPPPKPP
I me	YNOPJPPP
I meal	SNNPXMNO
I meat	KQYOONPO
I meatball	IOQPVSNP
I meatloaf	VJPPPPPP
I medium	ZEORQPPP
I medjool	JPPPPWPP
I meeting	WPPPPIPP
I mein	TNNPQPPP
I melaka	PLVPOPPP
I melissa	LPPPTPPP
I melt	JQTPQPPP
I meringue	JUPPPPPP
I microwave	KSPPPVLP
I mikan	OPPPPTMP
I milanesa	VPPPKPPP
I mile	[KNPPMNP
I milk	MRVNSMON
I min	aPOPMHLO
I mince	PKWPOPPP
I mini	JNNPVVNP
I mint	JTSPPPPP
I minute	UROORMLO
I miso	LYQPHQPP
I mix	IUMPVPPP
I ml	WIPPPPPP
I mocha	JMQPUUOP
I mode	TNOPPPPP
I momo	LUOPPQPP
I moong	PTMPPTLP
I more	ONOPPLYO
I movy	MMPPPVPP
I muesli	IYPPNPPP
I muffin	JTOPRQPO
I multigrain	OPOPSSMP
I mushroom	LPXPLRNP
I mustard	QVMPPLPP
I my	[OOOJMQO
I naan	QXHPMVLP
I nacho	LRQPQQOP
I namul	OUOPNPPP
I nasi	WFNPUQPP
I natural	MSPPPNRP
I nature	KPPPPUPP
I nd	[OPPPGOP
I needed	VJSPMPPP
I new	SSNPMQOP
I next	VKOPPPPP
I nibble	TLPPPOPQ
I night	ZIOPOPPP
I nigiri	MPNPRWMP
I no	OQMUOKUP
I nonfat	KQQPQSOP
I noodle	MPZOPLOO
I nori	OOVPLQPP
I normal	MPPPPOTP
I not	TOPRMOOP
I nothing	NNSPPRPN
I nt	TNLPSOOO
I nu	OUMPPPPP
I nugget	KUMPQTNP
I number	TOQPPNNO
I nut	LRORTMOP
I o	RVLPMPOP
I oat	IUROVOLO
I oatcake	KSPPPSOP
I oatmeal	QJQPXMPP
I oclock	YOPPOMMP
I oil	MTRQMOPO
I old	IOWPPQPP
I olive	QTOPJQRP
I onigiri	JSOPRRPP
I onion	NNXQJROP
I only	KNWOPORP
I oolong	PSLPROQP
I open	SOPPPKPS
I orange	KUQPKSQP
I order	XIPPOPOR
I ordered	UKPPPPPP
I origin	ITPPSPPP
I original	KUPPOORP
I other	MOOPUPPP
I out	_JLPMOPP
I over	LOSOSOPP
I overnight	WMPPPLPP
I oyster	SQPPNOOP
I p	YPOOOKNP
I pack	TMNPSRNN
I packet	JOSSPRPP
I paella	KRPPRQPP
I palm	HSPPPUPP
I palya	PWMPMPPP
I pan	IWPPRNPP
I pancake	ONUPORMP
I panini	RGNP[MPP
I papad	OULPPROP
I paracetamol	VPPPPJPP
I parle	MPPPPTPP
I parmesan	NWPPKQOP
I parsley	QMSPOPPP
I party	ULOPQRLP
I passata	PSPPLTMP
I passionfruit	MQTPMSPP
I past	\\MPPOIOP
I pasta	NKNPYPPP
I paste	NPXPKPPP
I pastry	NOUPRMPP
I patty	PKVPPMRP
I pav	OMNPRXLP
I pea	RTPPOKOP
I peach	NUOPMQQP
I pear	IVMPRQQP
I pearl	QRLPQPPP
I pecan	QKSPMXMP
I peperami	NPPPPSPP
I pepper	NPYOMNPP
I percik	PVMPMPPP
I pi	ULPPPPPP
I pickle	QWLPMPPP
I piece	RISPTOPO
I pilate	UPPPPOON
I pillowy	LNPPPVPP
I pineapple	PLTPOQPP
I pinto	ONQPQSMP
I pistachio	MOPPOSRP
I pita	LOSPQSNP
I pizza	SLOOUQOO
I place	VONPPMPP
I plan	VKPPPPPP
I plantain	OORPSNPP
I plate	KTOPOMQU
I platter	KQOPSOOS
I plum	NVRPJQPP
I plump	MPPPPSPP
I pm	aOOPPFKP
I poached	NPPPNUOP
I pocket	OLPPVPPP
I pod	HOPPTUPP
I podcast	VPPPPKPP
I poh	PPTPMPPP
I point	XMOPONPP
I pok	PQTPLPPP
I poke	UMPPSKPP
I pomegranate	PPTPLNRP
I pond	TPPPPLPP
I popped	MQTPPPPP
I pork	KOUOSSOO
I potato	SSROONNO
I powder	OLWQOOPP
I prep	YLPPKPPP
I pretzel	INNPTWQP
I price	ZLOPPOMP
I pringle	MPPPPTPP
I proat	TPPPPLPP
I problem	SNPPPPPP
I prosecco	MNPPPVPP
I protein	QQPPZLJO
I provolone	MRVPLPPP
I puerto	KPPPUPPP
I puff	RJRPRPPP
I puri	OQPPPVKP
I purple	RKTPOPPP
I purse	ONUPOPPP
I quick	UPPPPKPP
I quid	WPPPPLNP
I quinoa	VONPNOQP
I raisin	LQRPPROP
I raita	OXLPMOQP
I ramyeon	KTRPPQNP
I ranch	LWPPNPPP
I rasher	OPOPPMVP
I rassa	OOPPUONP
I rather	KPSPOTPP
I rava	LTPPPPPP
I ravioli	KPNPWPPP
I raw	OPMPNOWO
I rd	WOOPPLPP
I ready	OMPPPWPM
I real	UPPPOLPP
I really	WNPPOONP
I recruiter	SPPPPMPP
I red	OSPPNQOP
I redbull	MPPPPSPP
I regret	VPOPKPPP
I regular	RLOPUOPP
I removed	KOXPNPPP
I ribbon	LPSPMTPP
I rican	NONPVPPP
I rice	OWSNMUIN
I ricotta	LQSPROOP
I rigatoni	PKPPUPPP
I ring	NYKPOPPP
I ristretto	NQTPMPPP
I ritz	LPPPPTPP
I roasted	MRRPPSMP
I roll	LLMO^JTP
I romaine	OOVPLNRP
I romcom	WKPPPNPP
I room	LPUPPPPP
I root	NKTPRQPP
I roti	RRLPKZLP
I rotli	OPPPOWLP
I round	UNOPQMPP
I rs	VOOPMOPP
I rum	RMTPKQPP
I run	[KOPLPOP
I sabzi	OUNPNPPP
I sagu	NWKPPPPP
I said	WNPPLPPP
I sake	TMPPPPPP
I salad	IXKOXMPP
I salmon	NTMOQTMO
I salsa	OSRPMMSP
I salt	IPPPXPPP
I salted	IRRPUPNP
I saltine	LLOPRYOP
I salty	TLPPPPPP
I sambal	TTMPKPPP
I sambar	QTOPLNRP
I samosa	KQPPPXMP
I sandwich	IKNO\`QON
I sashimi	OULPPQPP
I satsuma	LSOPNUPP
I sauce	IUOPWONO
I sausage	OMSORSMO
I say	WJPPOPPP
I scallion	OSMPQRNP
I scallop	LTQPOPPP
I scented	VJPPPPPP
I scone	LSOPPUNP
I scoop	QSOPLSOO
I scrambled	TMSPOONP
I scratching	PUMPOPPP
I sea	NWQPPJPP
I season	MVPPSKOP
I seasoning	KPTPQPPP
I seaweed	QRMPOPQP
I second	IPPPRRTP
I seed	MQUPOMQP
I serving	LOPPPUPP
I sesame	OPSPNQPP
I set	VJOPPMSR
I shake	KWNPRPPP
I shaped	XIOPPPPP
I shawarma	SKPPQPPP
I shell	HRXPOPPP
I shimeji	PLTPPPPP
I shoot	PSPPNPPP
I shop	ZOLPLOPP
I shot	GUTPPPPP
I shredded	OTQPKORP
I shrimp	MPVOOROO
I side	LYLPNQNS
I simmered	SKQPQPPP
I simple	SPPPPMPP
I single	GORPQXPP
I sitting	VPPPPNMP
I siumai	KTOPPTNP
I size	RONPIRWN
I sized	UHPPPUOP
I skin	MRSPPOPP
I skinless	MKPPXPPP
I skipped	PRMPRMSP
I slice	OTPPMPRP
I sliced	NMWPMSPP
I slider	JOPPPURP
I smallish	KPPPPNWP
I smoked	NVPPPNOP
I smoothy	KQPPVNPP
I snack	UQPPMKOS
I snapple	OUOPNPPP
I soaked	RJPPQTOP
I some	XOJOOPPQ
I sorry	VPPPNPLP
I soup	LYMOSONO
I sour	RTPPLPOO
I soy	JWOOPQQP
I spray	LOMPUPSP
I spread	NXKPPPPP
I sprout	PVNPLPPP
I squeezed	SRNPMPPP
I st	aLNPOGOP
I stack	UKPPPPPP
I star	_JOPNLNP
I steamed	PIPPSVNP
I step	XLPPONPO
I stew	PVLPPNPP
I stick	KYOPLPPP
I still	XLMPOPPP
I stirfry	PLMPUTNP
I stirred	JQSPRPPP
I stone	[OOPNLMP
I strawberry	NRNPQRQP
I street	WQLPMNPP
I string	LOOPRVNP
I strong	WPNPLOPP
I stroopwafel	KPPPPUPP
I stuffed	OOPPRORP
I stuffing	OPLPUPPP
I style	TOQPMOPP
I sua	PSMPPPPP
I suam	MSPPPPPP
I sub	QJNPXPPP
I subway	NNPPPUOP
I sugar	SPSOOPKO
I sugarcane	MSPPPKUP
I sunny	JPPPPWPP
I swiss	PQQPNPPP
I syrup	MXPONOOP
I table	RNPPPPPP
I taco	KQMPXPPP
I tagliatelle	PJPPVPPP
I tahini	SUKPLORP
I tamagoyaki	PRPPNPPP
I tandoori	RNPPPUKP
I taro	MRPPPQPP
I tart	KSTPNPQP
I taste	MPPPOUPP
I tataki	OULPPPPP
I tea	LXNOROPO
I team	VMQPNOOP
I teh	QMSPQLSP
I tempura	PTPPMPPP
I th	YPPPPJOP
I them	TMOPPPPP
I thi	PWNOPMPP
I thing	JORPOPWP
I through	TPMPOPPP
I time	YNNPPMOP
I ting	MPPPPTPP
I tip	TLMPSQPP
I tiramisu	VKPPPPPP
I to	XTMOLMPO
I toast	LYMOQRMO
I toasty	NKOPVQPP
I today	ZHOSONOP
I tofu	LRTONQPP
I together	ROPPOPKU
I tomorrow	TNPPOPOP
I too	UTMPOLQP
I top	NNSPSOPP
I topped	NNTPPOQP
I topping	HSSPPTOP
I tortilla	NKTOOZLO
I tossed	MOSPOOSP
I total	RNQPPKQT
I tough	WPPPPJPP
I towering	KPPPPVPP
I town	KWNPPPPP
I train	ZLNPPMOP
I treasure	NVPPPLPP
I treat	WNOPPMOP
I triangle	ONOPUQNP
I trifle	WTOPOGPP
I truth	NVPPPLPP
I tub	SRMPNNSO
I tuna	OMUPPOQP
I type	KOLP[PQO
I ula	JPPPPQUP
I up	YMOPLPPP
I vada	MNSPPUNP
I valley	IXPPPPPP
I vanilla	IVNPURMP
I vegan	LUMPSPOP
I vegetable	LTSPOOPP
I vera	PTLPPPPP
I vermouth	OOTPOPPP
I vibe	SLTPMPPP
I vitamin	NPOPUPPP
I vodka	PMOPUQPP
I wafer	JRTPNSPP
I wah	VOOPMPOP
I walk	TOPPPLRP
I walnut	NQOPPUMP
I warm	OPMPOVPP
I was	[PMONLOO
I watch	TMPPPPPP
I water	NPVPNPPP
I watermelon	RKPPPSPP
I way	RPVPLNPP
I week	[LPOQKOP
I weetabix	LNPPPWPP
I weighing	UPPPOLPP
I weight	POUPNNPP
I well	KTQPPPPP
I went	XJPPPOPP
I were	XNOPLPPP
I wheat	JSSOPQOP
I whey	OOLPTSPP
I which	JWPPPPPP
I while	MUOPQNPP
I whipped	RQRPKPPP
I white	JQVOPSNO
I whole	MNNPVSOP
I wine	SNUONNPP
I without	NQSPPLRP
I won	WONPOPOO
I wonton	NTRPOMPP
I word	ROPPPOPP
I worth	POPPOVPL
I wouldnt	UKPPPPPP
I wrap	LINP\\RPP
I wrapped	LOWPNPPP
I y	MPUPNPPP
I yakult	MSNPNSPP
I year	VPPPPLOP
I yeast	MTOPPPPP
I yellow	SNOPPQPP
I yen	ZOOOMONO
I yogurt	MTNOTOPO
I yolk	ONUPOPPP
I youtiao	MPTPKVOP
I yuan	WMPPPOMP
I zucchini	NTNPOSNP
I 蒸蛋	NOLPVPPP
I 虾滑	POVPKOQP
I 빼고	KOOWPPPP
I! #02	ULPPOPPP
I# #04	TOOPPPPO
I\$ #0.002	LOSPRPPP
I\$ #05	VONPNPPP
I( #03	IPPPPWPP
I( #exactg	LWNOPPPP
I( 1%	PPKPUPPP
I( my	WIPPPPPP
I) #exactg	MPUPNPPP
I) , #exactg	MNLPZPPP
I) , which	OPLPVPPP
I) - #exactg	NPUPNPPP
I) at	ROTPLPOP
I) for	OPLPVPPP
I+ #01	RNSPPPKS
I+ #exactg	PSNPPPPP
I+ a	OOOPUPNP
I, #01	SOOPQOPP
I, #exactg	JLMO\`NQO
I, #exactml	NOTPPPPP
I, #unitbowl	UPLPPPPP
I, #w0half	VQPOMNOP
I, a	\\HSONMOO
I, after	POVPKPPP
I, and #exactg	PMUPMPPP
I, and a	RQOPOMSO
I, and i	OUNPNPPP
I, and vegetable	OMIP]PPP
I, as	NNVPOPPP
I, asked	PSSPJPPP
I, ate	VNOOOPOP
I, bacon	LOWPOPPP
I, banana	QNPPROPP
I, barley	MOUPOPPP
I, because	PPUPLPPP
I, before	OPVPKPPP
I, boiled	MQWPMPPP
I, braised	OOMRTPPP
I, butter	NNVPMPPP
I, carrot	POVPMOOP
I, cheese	PLFP^PPP
I, chili	PPKPUPPP
I, chocolate	NQLPUPPP
I, decaf	OONPUPPP
I, diet	PMMPWPPP
I, drained	NOWPLPPP
I, during	PPUPKPPP
I, egg	PLTOSOPO
I, fat	OOJPYPPP
I, fresh	NQPPQPPP
I, freshly	SNSPMPPP
I, from	RPSPKPPP
I, fry	MMUPPPPP
I, had	XOROLOMP
I, homemade	PGIOcOOP
I, i	XMNOONRO
I, just	UOKRPPPP
I, kopi	PUJPQPPP
I, left	TRNOMPPP
I, lime	TMPPOPPP
I, mango	POLPUPPP
I, milk	QKRPRMSP
I, minced	NNOPUPPP
I, mixed	MNOPVPPP
I, no	VOKOTMPO
I, oatmeal	SOPPPNPP
I, onion	PNTPOPPP
I, only	RNOPRPPP
I, or fried	PPMPTPPP
I, pepper	POUPNPOP
I, pork	LPUPPOQP
I, potato	LRPPTPPP
I, raspberry	PPQPPPPP
I, raw	OPVPKPPP
I, red	NNTPQPPP
I, restaurant	PNKPXPPP
I, roasted	ORUPKPPP
I, salami	POVPLPPP
I, shrimp	PJTPRPPP
I, skinon	OMMPYPPP
I, sliced	NSQPNPPP
I, stuffed	PPMPSPPP
I, then #exactg	NVLPQOPP
I, too	OPPPNNUP
I, unsweetened	POMPTPPP
I, we	UOMPPPPP
I, which	KPHOaNOO
I, white	OOQPRPPP
I, with #unittablespoon	SPRPMPOP
I, with a	NPSPNNSP
I, with bean	PPKPUPPP
I, with cheese	NNKPZPPP
I, with fat	OOLPUPPP
I, with fruit	NPPPSPPP
I, with gravy	OONPTPPP
I, with my	KPVPOPPP
I, with oil	OPKPWPPP
I, with tomato	MPNPTORP
I, with whipped	NPNPUPPP
I, without	NPPPRPPP
I- #02	TLPPQOPP
I- #exactg	NVOPMOPP
I. a	XLPPPPPM
I. oatmeal	UOPOPNPP
I/ #02	LPPPPUPP
I/ #exactg	MTPOPQOP
I: #0000	VOPPPLOP
I: #01	VPPPPLOP
I: #02	UMPPRMNP
I: #03	UOPPSMLP
I: #04	\\QPPNHNP
I: #exactg	OUOPNPPP
I: energy	XMPPPLPP
I; #exactg	OVJPRPPP
I^ ^	USNORFTO
I_ キロ	MPPPOOSS
I_ 人	VPPPPPJP
I_ 分	OOZPMMNP
I_ 分之	NPPPPNUP
I_ 剩	XMLPOPPP
I_ 千焦	KPPPPPPU
I_ 后	UKPPPPPP
I_ 圆子	OPPPUOMP
I_ 奶	MWLPPPPP
I_ 奶茶	MWOPMPPP
I_ 寸	MPPPPOUP
I_ 汤面	KUPPPPPP
I_ 海带丝	NUNPOPPP
I_ 点	VLPPOPOP
I_ 膳	NPOPPNWO
I_ 菜	JTRROPPP
I_ 豆浆	PVLPNTMP
I_ 锅贴	KUPPPPPP
Ia 菜	OTNPOPPP
Iand #01	NQMOSOTO
Iand #02	MVNOPNRO
Iand #03	PSKPTQNO
Iand #exactoz	PMUPNPPP
Iand #w2	NROPQPPP
Iand a	MYOOQNOO
Iand achaar	PRNPPPPP
Iand almond	PRPPNPPP
Iand asize	NWMPNPPP
Iand aunithandful	MVNPPPPP
Iand aunitspoonful	PTMPPPPP
Iand avocado	OTLPQPPP
Iand baby	PLSPRPPP
Iand bacon	OMTPQPPP
Iand banana	QKSPQPPP
Iand beef	PJVPPPPP
Iand bok	PQKPTPPP
Iand broccoli	NYMPLOPP
Iand brown	PULPOPPP
Iand butter	UQLPOPPP
Iand cabbage	PRQPMPPP
Iand cauliflower	PJXPOPPP
Iand chamoy	PTLPPPPP
Iand chana	PLTPPPPP
Iand chive	PKVPPPPP
Iand cilantro	OJXPPPPP
Iand coleslaw	OULPPPPP
Iand cucumber	KTRPPPPP
Iand dark	QNNPTPPP
Iand diet	OROOSPOP
Iand dried	NMVPOPPP
Iand egg	NNUPQOPP
Iand evaporated	NNUPPPPP
Iand extra	OWJPQPPP
Iand feta	NUTPJPPP
Iand finely	OPTPNPPP
Iand fragrant	VPMPMPPP
Iand ginger	MMRPUPPP
Iand golden	PMVPNPPP
Iand gravy	PUQPKPPP
Iand green	PQTPJORP
Iand guacamole	LVNPPPPP
Iand had	XITOOOOO
Iand her	WLNPOPPP
Iand honey	PXLPLPPP
Iand hot	NVMPOPPP
Iand hundred	PKVPOPPP
Iand i	ZMNOPONP
Iand latte	NRKPUPPP
Iand lemon	PPPPPPPP
Iand lettuce	OLUPOPPP
Iand lime	PNMPVPPP
Iand marinara	PULPPPPP
Iand meat	PIPPWPPP
Iand milk	MNRPSPPP
Iand mince	PMUOPPPP
Iand mushroom	ORRPMPPP
Iand naan	PTPPLPPP
Iand orange	TPQPKPPP
Iand paneer	OMUPPPPP
Iand pesto	PSLPQPPP
Iand pickle	QLRPQPPP
Iand pork	ONJPYPPP
Iand potato	NONPVPPP
Iand ricotta	NOVPMPPP
Iand salad	PPSPMPPP
Iand shrimp	OLVPOPQP
Iand simple	VPLPNPPP
Iand some	NUMPQOQP
Iand spinach	OVKPPPPP
Iand sprout	MMWPOPPP
Iand stick	WJOPPPPP
Iand swiss	MUOPOPPP
Iand teh	PVJPQPPP
Iand then #w0half	OPTPMPPP
Iand toast	MXKPOPPP
Iand toasted	PPUPOPPL
Iand tomato	LQQOTPPP
Iand tonic	ORLPSOPP
Iand turf	MSPPPPPP
Iand vinegar	PLYPLPPP
Iand water	ONQOSOQP
Iand wedge	PTLPPPPP
Iand white	LVMPQPPP
Iand yogurt	NUMPPPPP
Iand yuzu	VKOPPPPP
Iand zucchini	PLUPPPPP
Ibut i	ZHPOPPPP
Ibut it	UMNPPPPP
Iin #02	XJOPOPPP
Iin #exactg	VPOPLPPP
Iin #unitbasket	WNLPPPPP
Iin a	SGWOOPQP
Iin almond	UPOPLPPP
Iin blanket	LRRPPPPP
Iin chocolate	UOOPLPPP
Iin dark	UOPPMPPP
Iin egg	VOOPMPPP
Iin it	SMRNPPPP
Iin lime	UPNPNPPP
Iin milk	WOOPKPPP
Iin my	VLPPOPPP
Iin oil	KPWPOPPP
Iin red	TPNPOPPP
Iin sauce	MPNPUPPP
Iin springwater	PJVPPPPP
Iin sugar	UPNPNPPP
Iin the big	TPPPMPOP
Iin the break	NRPPPPPP
Iin the middle	OJXPOPPP
Iin the oven	ULPPOPPP
Iin the sky	ULPPPPPP
Iin water	VQLPMPPP
Iin white	TMQPNPPP
Iof #03	UOPPPONP
Iof #04	RNPPPRNP
Iof #exactg	WLPPONPP
Iof a	WLOPNQOP
Iof bean	SMPPOTMP
Iof blueberry	LOPPPUPP
Iof broccoli	VPOPPKPP
Iof butter	OMPPPUOP
Iof cake	ZNPPPJOP
Iof cheese	NPPPPTNP
Iof chicken	NPPPPVMP
Iof chocolate	LOPPPVOP
Iof cream	SLPPPRPP
Iof crunchy	NNPPPWNP
Iof egg	TPPPPLPP
Iof eggplant	WOMPMPPP
Iof frylight	TLPPPPPP
Iof heaven	VPPPPJPP
Iof her	PLOPOWPP
Iof his	JMPPPXQP
Iof humble	UPPPPKPP
Iof it	NOOPOMYO
Iof kimbap	VKOPPPPP
Iof milk	ONOPNWOP
Iof my	TNNPOROP
Iof oatmeal	NNPPPTPP
Iof orange	PJPPPVPP
Iof parmesan	TJOPOTPP
Iof plain	MOPPPWNP
Iof popcorn	LPPPPTPP
Iof pork	WPPPMMPP
Iof prosecco	NOPPPTOP
Iof protein	SPTPPJPP
Iof raisin	NNPPPWNP
Iof rice	WLOPMVMO
Iof sake	WJOPPPPP
Iof salmon	QMPPMTPP
Iof salt	VOOPONOP
Iof sausage	UPPPLOPP
Iof sourdough	NPPPPSOP
Iof spaghetti	IPOPPXPP
Iof tea	UPOPPMPP
Iof the crop	WLNPOPPP
Iof the little	UPPPONNP
Iof the pie	VPPPPKPP
Iof them	EPPPPN_P
Iof toast	OPPPPVMP
Iof tomato	MOOPPXNP
Iof tuna	KOPPPVPP
Iof water	VMPPPMPP
Iof watermelon	NPPPPUMP
Iof wheat	KUPPPPPP
Iof white	RUPPOJPP
Iof worm	SPPPPMPP
Ion a	MKTPUORP
Ion my	ULPPOPQP
Ion rice	LK[POPPP
Ion sourdough	MKSPUPPP
Ion the cake	VMNPPPPP
Ion the cob	PULPPPPP
Ion the flight	KUPPPPPP
Ion the side	R\\GPMPPP
Ion toast	HVRPQPPP
Ion top	RUJPPPPP
Ior bottled	PPKPVPPP
Ior green	PPMPTPPP
Ior margarine	PMOPUPPP
Ior nut	SLOORPPP
Ior white	PKOPWPPP
Iplus a	LUORNPPP
Iso #w0half	RNOPPNOT
Iso #w2	VOPPPNNP
Iso a	WLPPPNPP
Iso i	LYOPNPOP
Ithe #unititem	VPPPJPPP
Ithe cat	SMPPPPPP
Ithe cone	KSPPRPPP
Ithe rice	YKNPOPPP
Ithe salmon	ULOPOPPP
Ithe trimming	LPWPMPPP
Ithe wall	LPPPTPPP
Ithe whole	VPPPKPPP
Ithe 味噌汁	OWOPJPPP
Ithen a	RULPOPPO
Ithen extra	MUOPPPPP
Iwith #02	LSOPSOQP
Iwith #exactg	PRLQQPPP
Iwith #unitcup	TMTPMNPP
Iwith #unitslice	KTNPTPQO
Iwith #unittablespoon	XPNPLPOP
Iwith #w0half	PMTPNPPP
Iwith all	PPUPLPOP
Iwith aloe	MPUPMPPP
Iwith avocado	OMPPSOSP
Iwith berry	QROPRPLP
Iwith butter	KUQPNORP
Iwith chana	PNSPOPPP
Iwith cheese	POPQPNTP
Iwith chicken	VNMPPPPP
Iwith chocolate	VNJPRPPP
Iwith chorizo	LTPPPPPP
Iwith condensed	SPSPLPNP
Iwith curtido	OOLPWPPP
Iwith duck	PNMPTPPP
Iwith extra	NPQROPPP
Iwith fried	OMVOOPPP
Iwith jam	PSMPNOTO
Iwith meat	KPPPUPPP
Iwith nutella	NVPPPJRP
Iwith olive	PULPOPPP
Iwith peanut	ORNPOPTP
Iwith red	NTSPLOQP
Iwith rice	KMOPYOPQ
Iwith salsa	OOQPOMUP
Iwith sliced	OPOPSPPP
Iwith small	NPUPNPPP
Iwith soda	TOSPJPPP
Iwith vegetable	LPPPUPPP
Iwith white	KQNPSPSP
Iwith 珍珠	NPVPOPMP
I¶ #02	NTOPPPPP
I¶ lunch	PUPPKPPP
J#0.002	NNPPUPPP
J#0.02	TOSPLPOP
J#0/02	LRPPOQRP
J#01	MVOOQTKN
J#01size	PQTPKSMP
J#02	QSQNRQKN
J#02size	LPWPMPPP
J#03	PRNNRTMN
J#04	JSOQROPQ
J#05	KQNORUPP
J#exactg	NUSQPNOL
J#exactl	OPWPJPPP
J#exactml	LULQSPPO
J#exactoz	LWLOQTMO
J#unitball	POOPRNRP
J#unitbowl	ROOOOSPN
J#unitcup	LNVORPPO
J#unitglass	PPMPRRPP
J#unitmug	UOOPMPPP
J#unitpiece	SUMPMQNP
J#unitpint	UQMPMPPP
J#unitplate	PQJRSOQP
J#unitpump	PLLPXPPP
J#unitscoop	LMRPSUMP
J#unitshot	PPLPTPPP
J#unitslice	MVMOSRON
J#unitspoon	MUNPQPPP
J#unitsquare	NOOPWMPP
J#unittablespoon	LMROVQNP
J#unitteaspoon	ONLPWPPP
J#w0a	PTIPSQPN
J#w0half	OVOPONOO
J#w0quarter	RQQRMNNP
J#w0shared	VNNPOLQR
J#w1	SRNQOPOP
J#w2	RSNNONRN
J#w2size	LPVPOPPP
J#w4	VPPPPOLP
J#x2	PTMPNORP
J100%	MPOPUPPP
J^	USNKWLPL
Ja	UOMLWQNM
Jabout	STNONQOM
Jabura	PNUPLPPP
Jacai	QOTPMOQP
Jadded	TROPNMPP
Jaffogato	QJVPOPPP
Jafter	XQLOOOMP
Jagain	KPUPPPPP
Jagar	TPRPKPPP
Jahi	PKUPPPPP
Jaiyu	MKXPPPPP
Jaka	MQKPVPPP
Jakki	PPPPPNRP
Jall	YIOOPQOP
Jaloo	UPNONPPP
Jam	XRPNOKPP
Jamericano	OVJQPQPP
Jamritsari	PTOPNMSP
Japerol	TNPPOPPP
Jappam	SRKPPPPP
Japricot	NUPONPPP
Jarancini	VPQPLPNP
Jare	VNNOOPPP
Jarnold	TMSPPNNP
Jaround	NQUPMPPP
Jartichoke	KPUPQPPP
Jarugula	NISPTRPP
Jas	XHQOPPPP
Jasahi	NQLPTPPP
Jasize	WTMOLMPP
Jasparagus	MOPPUPPP
Jat	^RHNKRMO
Jate	SOOQMPPQ
Jau	WSMPMNOP
Jaunitbag	PNNPUPPO
Jaunitbit	SXMPJOOP
Jaunitbowl	PUPOMQNO
Jaunitcan	UNNPRNOP
Jaunitcup	STKORPOO
Jaunitglass	ZPIPNNRP
Jaunithandful	QNNOTROP
Jaunitpack	MMOPVQPP
Jaunitpint	VRNPNKOR
Jaunitpot	QLPPSQOP
Jaunitscoop	QQLPTPOP
Jaunitslice	ORPOORPO
Jaunittin	QOVPKPPP
Jaunitwedge	MUNPPPPP
Jaux	UPPPPLPP
Javocado	VLQOPOOP
Jbaby	UPRPNKPP
Jbacon	PNPPTPPN
Jbaguette	RSMPOPPP
Jbailey	MPPPPMOV
Jbaked	TSOOJQPP
Jball	QOVPNPNO
Jban	QKVPNPPP
Jbanana	UNUOMNOO
Jbanh	SLVPNMPP
Jbar	OMKNYPTN
Jbarbecue	QPNPPORP
Jbarebell	TPOPQPMO
Jbarfi	KPSPSPPP
Jbarista	UOOPNPPP
Jbase	VOPPLPPP
Jbasically	QQNPQOPP
Jbatata	JVNPOTPO
Jbattered	OSPPNUMP
Jbeansprout	PPPPNTNP
Jbecause	UPPPOMPP
Jbeef	QNQORNQO
Jbeehoon	QQRPMPPP
Jbeer	QMPOSPPP
Jbefore	VPNONQMP
Jben	PMNPWNPP
Jbenedict	PLTPPPPP
Jberry	OOSPNPQQ
Jbetween	ULSPPNOP
Jbhaji	RIUPQPPP
Jbibimbap	RNPSNQPP
Jbig	WMPPNMQP
Jbindaetteok	TOMPQPPP
Jbing	PTLRNPPP
Jbircher	PVLPKPSO
Jbirthday	QKPPUPOP
Jbiryani	PVNPJPPR
Jbitter	MLSPSPPP
Jblack	VMOOOQNQ
Jblended	JMYPPPPP
Jbloody	UMUPJPPP
Jblt	OHYPPPPP
Jblue	PKUORPPP
Jblueberry	UOMPRPNP
Jboba	QLOPSQPP
Jboiled	SXMOFMUO
Jboston	PPMPTPPP
Jbowl	MKUPRQQO
Jbox	SQPPNNRO
Jbpm	TPPPPPPM
Jbrain	\\GNPPPPP
Jbraised	QNMPTRNP
Jbran	PTMPOOQP
Jbratwurst	RSKPPPPP
Jbreakfast	OPNPPTPP
Jbreast	LQQPRPPP
Jbrewed	DNZPTPPP
Jbrisket	QJRPSPPP
Jbritannia	MSNPVPMO
Jbroccoli	QNROPRNO
Jbroth	ONROSPOO
Jbrought	IUPPPRPP
Jbrown	PLMO[ONQ
Jbrowny	RRNORMQO
Jbrunch	LPROPTPP
Jbudae	OLVPOOOR
Jbuddha	ONQPRPPP
Jbuilt	RMVPKPPP
Jbuldak	OSIPUPPP
Jbulgur	MWPPKPPP
Jbun	SQLQOQOP
Jburger	PMSTNPMR
Jburnt	RSQPLPOP
Jburrata	OWMPMOQP
Jburrito	OKWPPORO
Jbutter	OPNOXOON
Jbuy	TOMPPPPP
Jby	UJQOPTNP
Jcabbage	NRNPPUNO
Jcaesar	WNPPMOPP
Jcafe	SOMPUPLP
Jcafeteria	PKQPTPPP
Jcai	SKXPJROP
Jcake	LRPOTOQO
Jcalamari	NRTPMPPP
Jcalbee	OMOPTNRP
Jcalifornia	PPMPSQOP
Jcame	POQPNPTN
Jcan	VQMPNPOP
Jcane	MUPPNPPP
Jcap	QPLPTPPP
Jcapicola	OPRPOPPP
Jcappuccino	PPJPVPPP
Jcaramel	NKSPSPQP
Jcarrot	QMUPOQNQ
Jcart	NJYPPPOP
Jcat	SNOPPPPP
Jcauliflower	OXLPMPQO
Jcava	PKVPPPPP
Jcelebrated	LWNPPPPP
Jcelery	OQSPMROP
Jcelsius	MPNPUPPP
Jcentury	ONNPTPRP
Jcereal	RSJPRPOQ
Jcevich	URMPMPPP
Jchaat	PIVPPPPP
Jchai	PRKPSQPP
Jchampagne	VMOOOPPP
Jchana	OOSPNUNP
Jchar	TMRPNNRP
Jcharsiu	KUPPRQMP
Jcheeseburger	NOROUOOP
Jcheesy	NULPPPQP
Jchef	MNNPWPPP
Jcheng	LMWPOPPP
Jcheong	PLUPOLTP
Jcherry	LMSPPQSP
Jchia	RLTPMRPO
Jchicken	QPNORQOO
Jchili	OQKOTSNQ
Jchilled	UKPPPPPP
Jchipotle	POUPMPPP
Jchobani	POTPORLP
Jchocolate	TLKOVQPP
Jchoi	OQUPKPPP
Jchole	VKRONQOP
Jchop	JWLPUOPP
Jchor	SNSPLPPP
Jchorizo	SMUPLQNP
Jchow	RFOPYOPR
Jchristma	OMSPOOOS
Jcinnamon	RKPPTPQO
Jcitrus	MMPPVPPP
Jclam	MWOOMROP
Jclaypot	PKUPOPPP
Jclementine	TRNPPONP
Jcluster	KPPPPPUP
Jcoated	OOMOVPPP
Jcoco	MPNPVQNP
Jcod	PTRPKMPQ
Jcoffee	PMMPWPPO
Jcoke	SRKSNPOP
Jcold	ZQJOOPMO
Jcombo	NNVPOPPP
Jcomposed	PKVPPPPP
Jcomte	PLTPPPPP
Jconsisted	UJPPPPPP
Jcooked	MQNQTQOO
Jcooky	RLMOWOQP
Jcool	TOOPOPPP
Jcorn	STQNKPOP
Jcorned	PKRPSPPP
Jcorner	TMJPUPPP
Jcornflake	PWLPNPPP
Jcost	TLPPPPPP
Jcosta	PLPPUPPP
Jcottage	PUNPLPQP
Jcotton	PLNPVPPP
Jcould	VPPPPJPP
Jcouldnt	TKPPPRPP
Jcouscous	MRSPOQNP
Jcovered	ORLPXLOP
Jcrab	PMPPSPQP
Jcracker	NVOOOPNQ
Jcranberry	KSOPQSOP
Jcraving	VKOOQPPP
Jcreamy	LOOPUPPP
Jcrepe	OSROMPPP
Jcrisp	NSOPPQPP
Jcrispy	OMQPTSMP
Jcroissant	SQNSOKPP
Jcross	NTPPMPPP
Jcrouton	PLWPMPPP
Jcrumble	USLPQLPP
Jcrumpet	OVPPMPNQ
Jcrunchy	OTPPMPPP
Jcucumber	QQPQORKR
Jcup	VONPMQPO
Jcurry	NNUPPSLP
Jcut	OPOPWNOO
Jcutlet	QPSPLPNQ
Jdad	UNNPPMSO
Jdaifuku	KMSPPPUP
Jdaikon	LQ[PHRNP
Jdak	SPPPLPPP
Jdal	OYPPFQNS
Jdan	NOSPLNVP
Jdanish	OPVPLPPP
Jdate	VNPPPMPP
Jde	TNRPKQPP
Jdeal	PPKPVPPP
Jdecaf	OMNPVPPP
Jdemi	PTLPPPPP
Jdessert	MSOPMTPP
Jdeviled	OOOPWNOP
Jdevoured	UKPPPPPP
Jdid	QQOONTPP
Jdidnt	UGL[MPPP
Jdiet	VNMPSLPP
Jdig	NMWPNPPP
Jdigestive	KTQPNQQP
Jdinner	IRROPUPP
Jdip	MSPPMQNU
Jdirty	OOYPLNNP
Jdoenjang	PVJPOQPP
Jdog	WPPOONNO
Jdon	KPRPTPOP
Jdont	VOPPPKQP
Jdouble	IKUNXQOP
Jdr	PLNPVPPP
Jdrained	PYKPMPPP
Jdrank	YINPPQPP
Jdressing	RPOPPOOP
Jdried	JTPPTPOO
Jdrink	OQIOXPPO
Jdrumstick	MRPPSOOP
Jdrunken	OSRPLPPP
Jdry	PTJOSPPO
Jduck	RUPQINRO
Jdumpling	TPLNROPP
Jdusted	VPNPMPPO
Jeach	SPSPMPMP
Jearl	RQKPTOOP
Jeasy	SSLPKQSP
Jeat	TLLPTPPP
Jedamame	LSTPNPNQ
Jegg	PQTNMTMO
Jelse	XLOOOPOP
Jempanada	VSNPLMPP
Jenergy	\`IMPQLQL
Jenglish	QTJPQPPP
Jenjoyed	UQNONOPO
Jer	LSQPPPPP
Jespresso	TNRPMPPP
Jeveryone	ZIPPPMPP
Jextra	Q\\MOKONO
Jfairy	PKVPOPPP
Jfajita	QMWPLPPP
Jfalafel	TPSPLNOP
Jfan	PMSPQPPP
Jfashioned	LQRPMPTP
Jfeatured	TLPPPPPP
Jfeta	SRNPLPNR
Jfettuccine	VNPPLPPP
Jfiber	PPPPUPKP
Jfibre	OORPTPLP
Jfilled	PNOOWOPO
Jfilo	MNVPOPPP
Jfinger	RLSPNRNP
Jfinish	MSPPOQSM
Jfirm	QOXPHPPP
Jfirst	TQNPOOPP
Jflake	SRLPPPPP
Jflan	OMMPWPPP
Jflapjack	MPRPOPTO
Jflat	WRNPLPMP
Jflatbread	MMVPPPPP
Jflavored	LOOPPQVP
Jflight	XOMPPPNO
Jfood	KWPPNPPP
Jfor	YOQPMLPN
Jfrancomanca	PPPPUNNP
Jfrankfurter	PMQPRPPP
Jfreekeh	OOUPMPQP
Jfrench	RPOPOROP
Jfresh	SLPOTQNP
Jfridge	MUOPMPRP
Jfried	STPOKPPO
Jfrite	PKTPQRNP
Jfritter	LOVPOPPP
Jfrom	\\DUNOOOO
Jfrozen	NSLPUOPO
Jfruit	HQRPVPOP
Jfryer	NTPPNQPP
Jfu	ONUPMOQP
Jfudge	SORPPMPP
Jfun	ORJPTPPP
Jgado	TLSPMPPP
Jgai	PTNPNQOP
Jgammon	OVQPKPPP
Jgarden	RQJPSSNP
Jgardenia	PTOPMPPP
Jgarlic	OQQORRKQ
Jgelatin	PLOPUPPP
Jgelato	ONSPOPRO
Jgeneral	MUNPPPPP
Jgenki	POMPUPPP
Jget	XJOOPPPP
Jghee	QROPNQOP
Jgin	SRMPPNPP
Jginger	YQHPPOOQ
Jgive	XKOPPPPO
Jglass	SK[PIOPP
Jgloriously	KVPOPPPP
Jglutenfree	SONPTMPP
Jglutinous	PKVPOPPP
Jgnocchi	TROPNPLQ
Jgo	URMOOPNP
Jgoing	WKPPOPPP
Jgoma	PTQPKPPP
Jgood	ONPPUPOP
Jgoreng	PPVPLPOO
Jgouda	RRKPQPPP
Jgraham	LOOPVPPP
Jgrain	OMTPOQRP
Jgranola	VRJPOQQN
Jgrated	ORSPKQNS
Jgravy	KVMPRPNR
Jgrilled	UVNPGRNP
Jground	OTRPNOOP
Jguava	PMNPUPPP
Jguksu	SVGPPPPP
Jgula	RRJPRPPP
Jgyeran	RUKPMPPP
Jgym	POOPPNTP
Jgyoza	PSOPNPPP
Jgyro	PRUPJPPP
Jhaagen	OLQPTPPP
Jhad	TSNNMPPP
Jhaddock	PUNPMPMS
Jhainan	MSMSPPPP
Jhair	VLOPPPPP
Jhalf	NLMPYPPP
Jhalloumi	OSRPMPMR
Jhalo	OMZPJPPP
Jham	RPROSMNP
Jhamburger	MPRRSPNM
Jhand	LTSPLPRP
Jhandful	RROPLTNP
Jharajuku	PNTPNPPP
Jhard	ONLPVOSP
Jharissa	NSSPMPPP
Jhas	SOQPPNPP
Jhash	PUMPNPPP
Jhave	ZMOMNPPP
Jhavent	VOPPPKPP
Jhazelnut	PUMPOPOP
Jhe	^KPPPHPP
Jhead	NKVPPOQP
Jheytea	OKWPTOLP
Jhigh	OKQPSROP
Jhim	UMOPPPPP
Jhobnob	MTNPPPRP
Jhoe	OPUPNNPP
Jhold	QMNUQPOP
Jhome	LRQOORRO
Jhomemade	RKSPPPPP
Jhoney	NKOPYOQP
Jhor	TRPPKOOP
Jhot	VRKOQMPO
Jhotel	KSPPRPPP
Jhsp	PPTPLPPP
Jhungry	UJPPRPPP
Ji	ASPMNZYN
Jice	PMWPMPPP
Jicecream	NORPQPQP
Jiced	TMPORNQO
Jikan	OUNPPPOP
Jim	WOPOOLPP
Jincluded	SISPPPPP
Jindian	VKRPOMPP
Jinnocent	PMRPRNRP
Jinnout	GPZPOPPP
Jinto	VJOPUNOP
Jis	XISOONOP
Jisnt	VMPPPJSP
Jitalian	NNTPRQLR
Jitame	OUMPPPPP
Jits	TLSOQMOO
Jjacket	TXMPKPLP
Jjaffa	OPPPOLVP
Jjajangmyeon	NXJPPPQO
Jjalapeno	PQJPVPPP
Jjam	RSNPMRNO
Jjambalaya	UNRPPNMP
Jjian	SMUPMNPP
Jjianbing	MPQROPPP
Jjiang	TNPPNPPP
Jjicama	LTPPPPPP
Jjimmyjohn	OMPPTPPP
Jjin	NPSPMPSP
Jjowar	QUNPLMSP
Jjuice	PNPOUNQO
Jjust	QLRORQOP
Jk	QSMPOQOP
Jkake	PUMPNPPP
Jkala	PMLPXPPP
Jkale	TJUPPNPP
Jkaraage	PPRPNQOP
Jkari	OVOPLPPP
Jkat	VMOPPPNP
Jkatsu	SJSPPPQO
Jkaya	RQMPQMSO
Jkcal	PPVPJNRP
Jkefir	QRNPNTMP
Jketupat	LQPTOPPP
Jkfc	MOUPONRP
Jkhichdi	RROPNPQO
Jkhong	PKOPVPPP
Jkidney	OPIPXNRP
Jkiev	OLUPPPPP
Jkimchi	QPKPRQQR
Jkind	QRSPKPPP
Jkitsune	PKUPPPPP
Jkolkata	LOVPPPPP
Jkopi	MPNPWPPP
Jkopparberg	PMPPSPPP
Jkorean	MQOPPNVN
Jku	SNTPNONP
Jkwayteow	JMSTQNTO
Jlabel	MOPPPPTP
Jladoo	QTQPLPOP
Jlaksa	LPSROPPP
Jlamb	RPTOKNPQ
Jlao	PLOPTORP
Jlasagna	SRPOPOMP
Jlassi	QJUPQPPP
Jlast	WOKPOOQP
Jlate	JURPOPPP
Jlatte	NPRQOOPQ
Jleaf	LULQPQPP
Jlean	PMNPVNSO
Jleft	WQOPOMNO
Jleg	VNPOONQO
Jlemon	PQKQSORO
Jlentil	SMRNQSLP
Jlettuce	NQSPOQNQ
Jlight	NNMPXOPP
Jlightly	OUNPPPPP
Jlike	ZKQONOOO
Jling	NSSPKPPP
Jliquid	OOMPUQPP
Jlist	UNMPPPPP
Jlittle	QIPPTSNP
Jliver	OMWPLROP
Jllaollao	MSNPOTOP
Jlo	PPKPURNP
Jloaded	PKWPMNRP
Jlobster	MQTPOPPP
Jloin	PSSPKPPP
Jlondon	MMRPTQOP
Jlor	NQTPNPPP
Jlowfat	ONOPTPPP
Jlowsugar	PNLTSPQO
Jluckin	NOYPLPOP
Jlunch	PSMOMTPP
Jluncheon	PNNPVOQP
Jmac	TSPNJPRP
Jmacchiato	PPWPMPMP
Jmade	NMXOPPOO
Jmaggi	MTMPORQP
Jmagic	OTLPRPPP
Jmaki	QKQPRPPP
Jmaking	UKPPPPPP
Jmakki	PUOPMPPP
Jmalai	TQNPJPRP
Jmaple	OSOPQRMP
Jmarg	PTKQQPPP
Jmarksandspencer	LNPPVPPP
Jmasala	SLRPPQQN
Jmash	PMSPQPPP
Jmashed	MVRPMPPP
Jmassaman	PTNPNOSO
Jmatar	PLTPPQOP
Jmatsuya	PRLPOOUP
Jmayonnaise	TPMQLRPP
Jme	ULOPPSNO
Jmeal	NMVQLSPP
Jmeat	NPOOUOPO
Jmeatball	MRROQPOP
Jmedium	NQTPMPPP
Jmee	TQQQIQPP
Jmeiji	IOPP\\NNP
Jmein	PROPOPQO
Jmelon	RQSPKPPP
Jmelt	MORROQPP
Jmendocinofarm	PLPPTPPP
Jmeringue	ONWPLOQP
Jmess	NRTPLPPP
Jmethi	LURPMQOP
Jmezze	PJVPPPPP
Jmilk	NQTPNQNP
Jmilkshake	TIWOMPPP
Jmilo	TLTPQPKP
Jmin	ISNPPTRP
Jmince	ONSPPOOQ
Jminced	UQTPGPPP
Jmindful	POMPTPPP
Jminestrone	PNTPOPOP
Jmini	PRRPKRPP
Jmint	UPQPLPOP
Jmiso	SPPPOOPP
Jmix	OQRPNPPP
Jmixed	RLXPMOOO
Jmixue	SNOPTONP
Jmocha	MOMPURPP
Jmom	LNQPVPPP
Jmomo	NVOPNMRP
Jmonster	MPOPTPPP
Jmoong	OOPPSPOP
Jmorning	KRRPMXMP
Jmoroccan	OPNPTPPP
Jmortadella	NMRPTPPP
Jmuffin	MRQOQROP
Jmug	ONYPKPPP
Jmui	ONVPLPPP
Jmuller	PIUPSPPP
Jmultigrain	ORNPRPRN
Jmum	WNOPONOP
Jmuscle	PNOPSPPP
Jmushroom	PTKPROPQ
Jmussel	NNTPNOSP
Jmusubi	PNSPOPPP
Jmutton	MRNPSPPP
Jmy	WOONPOPN
Jmyself	QNOPPPRP
Jnaked	POUPLPPP
Jnando	PLNPVPPP
Jnasi	RSVPFPPP
Jnd	TMPPOPPP
Jnear	SMQPPPPP
Jnectarine	UONPNPPP
Jneer	PSOPOPPP
Jnescafe	ROTPKPPP
Jnew	VONPOPPO
Jnibbled	VLOPOPPP
Jnight	PWMPMNQP
Jnimbu	RLUPNPOP
Jno	PLKSTSRN
Jnondairy	MNOPVPPP
Jnoon	PNNPSPRP
Jnori	SLQPPPPP
Jnot	UNNPSNMP
Jnothing	UPMPOPPP
Jnow	UPPPPOMP
Jnut	NTHPUQPO
Jnutella	TPLOQRNO
Jo	QSQOLPQP
Joatcake	OVMPNPPP
Joatmeal	NPRPRQNO
Joff	SRMONPRO
Joiko	SQQPLPPP
Joil	TNOPOPNQ
Jok	IPPPPPWP
Jokay	NTOPOPQO
Jomelette	NPOORROP
Jone	POJPVPSN
Jonly	ISPQOSRO
Joolong	OPWPNOOP
Jorange	VSPPKMMQ
Jordered	VQPPLNNR
Jout	QJUPOPQP
Jovernight	TPSPJPPP
Joyster	TMPPONSP
Jozoni	PMSPPPPP
Jpack	JRVPMPRP
Jpacked	TLSONPPP
Jpad	RNRPOOSN
Jpalak	RVKPMPPP
Jpan	UORPKPPP
Jpancake	QROPMRPP
Jpanzanella	KPSPRPPP
Jparfait	NNUPOPPP
Jparmesan	SRKQMPRO
Jparsley	LRSPPPPP
Jpassionfruit	SKMPUPPP
Jpaste	OVNPLNVN
Jpea	NQOOTPOQ
Jpeanut	NKOO[PMP
Jpear	PLRPUPNP
Jpearl	OOSPNNTN
Jpeking	PPPPPKVP
Jpenyet	RLSPOPPP
Jpepper	NSPPOPOP
Jpepsi	POMPTPPP
Jperiod	UPPPPKPP
Jpersonal	POXPJPPP
Jpick	PPVPJROP
Jpicked	GQORQWPP
Jpickled	SSPPJQPP
Jpie	PRNPSQNO
Jpierogi	SNTPKPPP
Jpigeon	OMOPVPPP
Jpinto	OLUPQPPP
Jpistachio	KOUPRQNP
Jpita	NVOPMQOO
Jpizza	LNPRVRMO
Jplace	VNNPPOPP
Jplain	[VIOIOOO
Jplate	KPVPNRNQ
Jplatter	PPUPKPPP
Jplenty	SNOPPPPP
Jpoached	RTOPJSPP
Jpodi	PTPPJOTP
Jpoha	SRHPRPPP
Jpop	NTMPORPO
Jpoppi	PNLPVPPP
Jpork	PMVOQMPP
Jportabello	OKVPPPPP
Jpost	KSNPRRPP
Jpot	QTUPHNPP
Jpotato	MTPOQPLS
Jpoured	LRRPNSPP
Jpowder	RSJPSOQO
Jpre	OSLPRPPP
Jprepared	OOSNQPPP
Jpressed	JQTPTOOP
Jpret	OJOPXPPP
Jpretzel	OPLPWOOP
Jpringle	ORLPQPRP
Jprobably	MPPPPOVO
Jproffee	PMTPOPPP
Jpropercorn	OPMPTPPP
Jprotein	WTOOIQNO
Jpub	OSMPPPOR
Jpudding	KTNPQRPO
Jpuff	SPKPSPPP
Jpulled	JQQRQQPP
Jpumpkin	SSKONQQP
Jpuri	LQPPSPPP
Jputu	PULPPPPP
Jquartersugar	PSOPMPSN
Jquesadilla	PMPPSPQP
Jquest	ONXPJRPP
Jquich	TONPLPTP
Jquick	KOQPPOQT
Jquince	OTOPNPPP
Jradish	MQRPOMQS
Jragi	SSNPLNRP
Jrainbow	PUMPOPPP
Jraisin	NXQPKPNO
Jramen	TRNOPNOQ
Jramyeon	SULPPNPO
Jran	UMOPOPPP
Jrava	PUNPMMTP
Jravioli	MSMPSPPP
Jraw	LOFObOOO
Jreading	TMOPPPPP
Jred	RLTOQONO
Jreese	PNOPTRNO
Jrelished	TLPPPPPP
Jremedy	PMVPMPPP
Jrestaurant	SSLONMQQ
Jrib	PLTPQRNP
Jrican	JONPYPPP
Jrice	SROOQPKR
Jricotta	QVMPKSNP
Jring	LTOPPOPR
Jripe	JRQPPQRP
Jrissole	PVOPLPPP
Jroasted	NWQPJRPO
Jrock	QJPPVPPP
Jrolled	OKTPRPPP
Jromaine	SKSPOPPP
Jropa	OULPPPPP
Jrose	SLSPKPTP
Jrotissery	MWNPNPPP
Jrou	PVOPMMQP
Jrun	TLRPOPOP
Jrunning	TPLPPPPP
Jrye	QPMPSPOQ
Jsaag	PVLPNPPP
Jsaba	JRNPVPPP
Jsabudana	MVKPPOSP
Jsaffron	NTNPPPPP
Jsage	OVOPLPPP
Jsago	LPWPMPPP
Jsaid	UMPOPPPP
Jsalad	NLUQPPRO
Jsalami	PTNPNPPP
Jsalt	PKLPWQQP
Jsalted	SMMOVPQO
Jsambal	NWLRLNQQ
Jsan	OMUPOPPP
Jsandwich	OKZORNNO
Jsashimi	SPQNMROP
Jsatay	PSOPOSLP
Jsauce	LPPQTQMQ
Jsauteed	PUNPLSNP
Jsavoured	WIPPPPPP
Jsay	RROOPNRO
Jscallop	NTKPSPOP
Jschezwan	QOSPMPMS
Jschnitzel	SLQPOQOP
Jscoop	NTKPTPOP
Jscooped	OTMPPPPP
Jscotch	RVKPMNQP
Jscrambled	UTNPLPOP
Jsea	PKOPYQMP
Jseared	RUNPLPPP
Jseason	MOWNNROP
Jseaweed	ORMPPSOO
Jsecond	OVNONPPP
Jsee	VONPMPPP
Jseed	OMQPTPPP
Jseekh	QVNPLPOP
Jsemiskimmed	OSKPSPPP
Jserve	RNLPVPNP
Jserving	HKHPgPOP
Jsesame	RTLPRNOP
Jset	PHWRNROP
Jsev	QNWPKQOP
Jseveneleven	SLOPSLRP
Jshabu	PLVPNORP
Jshake	OCYPSQQO
Jshare	NQPPPMVN
Jsharp	NPVPMPPP
Jshawarma	QLSPPOQP
Jshe	VMPOOOPP
Jshengjian	PWLPNPPP
Jshepherd	RQSPJNRP
Jshin	OSJPRRPP
Jshirasu	PULPPPPP
Jshirataki	OTMPPPPP
Jshogayaki	PLUPNQOP
Jshredded	UTPPKKSO
Jshrimp	PQOORORO
Jside	TPMPNROP
Jsince	VNPOMPPP
Jsipped	VJPPPPPP
Jsister	XLPPPMOP
Jsixinch	OJWPPPPP
Jskinless	NOOPSPPP
Jskipped	SMPPSPNP
Jsmall	LUPPQPNO
Jsmash	MSSOOPPP
Jsmoothy	R@\`POPPO
Jsnack	JUOPLXOP
Jsnacked	NVNPOPPP
Jsnowflake	PPUPLPPP
Jsoaked	UKPOPQPP
Jsoba	OYKOMROP
Jsoboro	VOPPLPPP
Jsoft	LSMPUPPP
Jsold	ULPPPPPP
Jsoldier	PJWPPPPP
Jsome	SOQQNLPR
Jsomen	SNLPSPPP
Jsoto	PMSPPPPP
Jsoup	RVQOMOLQ
Jspinach	NPSNQPPO
Jsponge	ROQPNPPP
Jspring	RRNPRMPP
Jsprite	KPTPPPQP
Jsprout	NQSPNRPP
Jsquash	NQNPRORP
Jsqueezed	FPWPPTPP
Jsquid	ULQPMQRN
Jst	ROPPPMTO
Jstarted	NPOPPSPP
Jsteak	KQTNQPNR
Jsteamed	TYMOJNOO
Jsteeped	KPVPOPPP
Jstew	LZMPOPNR
Jstirfry	PLUOOUMO
Jstirred	LRTPOPPP
Jstock	PMOPUPPP
Jstore	NNNPQOVP
Jstrawberry	SPLOSNPP
Jstring	USLPNOOP
Jsub	PJSPRPQO
Jsuch	VLOPPPPP
Jsuey	NPPOTPPP
Jsugar	JMNSWPPP
Jsugarfree	LQNRSORP
Jsultana	OVOPOOPP
Jsumo	PRLPUMPP
Jsundae	PNSPMSPP
Jsunny	LPPPUPPP
Jsuntory	PNLPVPPP
Jsup	NVNPNPPP
Jsurrendered	JPPPPVPP
Jsushi	TRMPNNRO
Jsweet	PKKOXNSP
Jswiss	LNSRRPPP
Jsyrup	ROPPOPKU
Jt	PNOPTPPP
Jtaco	OLSOSMSO
Jtagine	PSNPOPNS
Jtai	UOLPPPPP
Jtaiwan	LPPPUPOP
Jtake	UPPPPLPP
Jtaking	WOPPPKPP
Jtall	MKUPSPPP
Jtamago	MPMPVPPP
Jtamale	RNSPMQOP
Jtamjai	PMUPOPPP
Jtandoori	OOOPTNSP
Jtaro	OMQPTPPP
Jtau	OPUPKRQO
Jtea	LLSRRROP
Jteh	MQPPRQOP
Jtelur	PVNPMPPP
Jtempeh	ONVPNPPP
Jtender	QNLPTQPP
Jtenderloin	POPMTPPP
Jteochew	OYHPQPPP
Jtequila	ONJPYPQP
Jtexa	RSPPKQOP
Jth	KSPPPRQP
Jthai	VOJPQPRN
Jthali	OHXPQPPP
Jthanksgiving	QNTPONPP
Jthat	UMUNMPOO
Jthere	IZQOPNPP
Jthick	OOTPNPPP
Jthigh	NTRPMPRO
Jthin	OWJORPPP
Jthing	WNOPOLQO
Jthought	RLPPPRPP
Jtikka	TMRPMQOP
Jtime	JSPPPQTP
Jtin	NSOPPPPP
Jtiny	PPPPMPUP
Jtkg	PIWPPPPP
Jto	[JNOONSO
Jtoad	QULPNPPP
Jtoast	OTROMPOP
Jtoasty	SKVPPNOP
Jtoday	PNNPPVNP
Jtomato	RKPQTQLQ
Jtonic	OKWPROPP
Jtonkatsu	PMWPMPPP
Jtony	POMPTPPP
Jtook	KNPWOQPP
Jtop	KVMPQQQO
Jtopped	MVQOOPPP
Jtororo	MMWPPPPP
Jtortilla	MSLPSORO
Jtossed	PMQPSPPP
Jtown	PPPPTMPP
Jtrain	ULPPPPPP
Jtreat	MPPPPSPP
Jtrifle	OPTPNPPP
Jtrout	ORKPSQOP
Jtruffle	OORPPMUN
Jtsukemen	SSMPPMPP
Jturkey	MSSOOOQO
Jturmeric	PNTPOPPP
Jtype	LONPSSPP
Jum	NRUPLPPP
Jupon	SNPPPPPP
Jvada	OORPPSNP
Jvalley	PLPPTPPP
Jvegemite	QRNPOPPP
Jventi	PONPTOPP
Jvermicelli	NOPPSQMR
Jvictoria	TPPPMOQP
Jwaitrose	MPPPUNPP
Jwalk	UMPPOPPP
Jwalked	VPPNPPPL
Jwalker	PSLPRPPP
Jwang	TNOPRNPP
Jwarm	QTMPMORP
Jwas	XNQNKROO
Jwatching	VPOPPMOP
Jwater	QSPNMOPQ
Jwe	LZOOPMOP
Jwedge	ONSPQPOP
Jweek	MTOOPPQP
Jweetabix	UNNPOPPP
Jweetbix	PWKPOPPP
Jwent	SNOPPQPP
Jwheat	QNMPXOOO
Jwheel	OJ[PLPPP
Jwhich	OOUOOPOP
Jwhile	XNNNORNO
Jwhiskey	PNUPLPPP
Jwhite	PNOOWPMO
Jwho	VPPPPMMP
Jwhole	RSHPSQOQ
Jwholemeal	NNMPWSNP
Jwine	PSNPPOPP
Jwing	KTPPQOQP
Jwinter	PLQPSPPP
Jwithout	IKL[UPPP
Jwonton	RJXPLPRN
Jwood	OOQPPOTN
Jwrap	PPSRNNPP
Jwrapped	OLVOQPPP
Jxian	LRMPUPPP
Jxiang	NOUPOPPP
Jyakiniku	LQQPRPPP
Jyakitori	OQRPMMSP
Jyam	USKPMOQP
Jyoga	RORPSLOP
Jyogurt	PTNQNSJQ
Jyou	NOROVOMP
Jyum	SNOPOQPP
Jyupdduk	LSRPPPPP
Jzaatar	PUKPPPPP
Jzero	SPNPQOOP
Jzinger	PPMPTRLP
J卤肉饭	PUOPKORP
J多肉葡萄	PPLPTPPP
J妈妈	KUPPPPPP
J宫保鸡丁	PUNPMPPP
J排骨便当	PPNPQPTM
J烧鸭饭	KPPTPPQP
J虾滑	PQKPTPPP
J豆浆	NWMPPPPP
J锅	MUNPPPPP
J鸭肉饭	OSNPOPPP
J麻婆豆腐	RKPPROSP
J아보카도	PPLPTPPP
K#0.002	QROPOSLP
K#0.02	UKQPOPPP
K#0/001/2	OTNPOPPP
K#0/01	PNVPLPPP
K#01	QSQOKTOO
K#02	PWOOLPPO
K#03	VRMOKQQO
K#04	WJSOKQPO
K#05	SLSOKUPO
K#exactg	JYNMZJRN
K#exactml	JQUPQUMO
K#exactoz	IROPPVPO
K#unitbag	OLOPWPPP
K#unitbite	SVPPJPMP
K#unitblock	MTPPPPPP
K#unitbottle	RRJPQQPP
K#unitbowl	OZOPLNPP
K#unitcan	JPUPPPPP
K#unitcarton	MTMPPRPP
K#unitcup	NSSOMPPO
K#unitpack	KTPPTONP
K#unitpacket	NNPPUPPP
K#unitpiece	IWRPPPOP
K#unitscoop	RKUPQNOP
K#unitserving	LVOPOQNP
K#unittablespoon	JSOOPWNP
K#unitteaspoon	LXLPMQRP
K#unittin	LTPPPPPP
K#w0half	LYOONQNP
K#w0shared	LTSPPOOP
K#w1	ULUOPKQO
K#w2	KTOONTSO
K#w2a	PUMPMPQP
K#w3	SONPQNRP
K#x3	NUMPPPPP
K1	PMUPNPPP
K2%	MPSPPTLP
K^	VUPLQNOL
Ka	VNQNPSLM
Kabout	RTPPLOPP
Kaccount	WMLPPPPP
Kactually	YLPPPLOP
Kadded	LQGO_OOO
Kadmin	ULPPPOPP
Kaffair	UPPPPKPP
Kafter	STOOMQNO
Kafternoon	QORPNPPP
Kagain	YKNPOOPP
Kaged	MTPPPPPP
Kago	\\PPPLNLP
Kajitama	OULPPPPP
Kaka	KUPPPPPP
Kall	ZJPPNOOP
Kalmond	IUNOUTNO
Kalso	QLSPNRPP
Kam	ORTPLOQP
Kamericano	SROPONPP
Kamo	LPPPPTPP
Kanyway	VOPPPLQO
Kare	YLPPPKPP
Kas	UKPPMSPP
Kasparagus	QVNPMOOP
Kat	RPQOMVLO
Kate	YOPNQKMP
Kaunitbit	ITQPOSRP
Kaunitcup	OMXOOOOO
Kaunitglass	PSJPPSPP
Kaunithandful	KVMOOSQO
Kaunitmug	TOOPQMPP
Kaunitscoop	QNSPOPPP
Kaunitspoonful	MRNPSROP
Kaunittablespoon	PUNOQNOO
Kaunitteaspoon	RMPPPRPP
Kavocado	LSSPNQPO
Kayam	NQPPRMSP
Kb	UKPPPPPP
Kbacon	SLROSPMO
Kbad	TMPPOPPP
Kbag	SOMPWKOP
Kbagel	JNLPYTOP
Kbaguette	JNNPXQQO
Kbakery	NTNPQOPP
Kbaklava	UKPPPPPP
Kball	OPLPRXKP
Kbar	NNLOWTNP
Kbase	SNPPTLPP
Kbased	SPMPSMPP
Kbasil	ONXPNONP
Kbatch	MTPPPPPP
Kbath	SOQPMRNP
Kbc	MSSPMPPP
Kbean	OUQONPOO
Kbeansprout	VOLPPMSP
Kbecause	LVOPNSOP
Kbechamel	OMVPOPPP
Kbeef	NQUPOLSO
Kbeer	QMQPLWOP
Kbefore	RUNONRLO
Kbelly	PQSPMOPP
Kbetween	JSTPNPPQ
Kbhaji	OSQPKTMP
Kbing	ONNPUPPP
Kbird	LPOPUPPP
Kbit	QKSPPRPP
Kblack	TOPPQMQP
Kblanket	MOQPOUOP
Kblock	JPPPTRPP
Kblueberry	VSOPJOPP
Kboba	OMUOPPPP
Kboth	UMRPOQMP
Kbowl	NLOPTSPP
Kbox	RLOPRMQS
Kbranch	VOPPOLPP
Kbread	MPSOPTNO
Kbreadcrumb	PMTPOPPP
Kbreadstick	NXNPLPQP
Kbreak	VLPPPNPP
Kbreakfast	RTNPOKOT
Kbrew	LMOPVRPP
Kbrioch	ONPPULRP
Kbroth	NOYPKOPP
Kbrown	NPTOOPPP
Kbrulee	MPOPUPPP
Kbts	TLOPPPPP
Kbubble	PTQPKPPP
Kbun	QLROUMOP
Kburger	STOPOMPN
Kburrito	RRMPWKNP
Kbutter	QRMONPTO
Kbuttered	VHRPPPPP
Kby	VMOPNRPP
Kc	LUNPSNQP
Kcaesar	ROTPOLPP
Kcafe	OWNPMPPP
Kcake	ITQOSSMO
Kcame	UJORPPPP
Kcandle	XHPPPPPP
Kcap	NOPPPUOP
Kcaper	OUROJPPP
Kcappuccino	RMMPRSNP
Kcapsicum	PNPPSPPP
Kcaramel	MPRPTPNP
Kcarrot	NOTOOTOO
Kcentre	PJYPPMPP
Kchana	NPRPPULP
Kchapati	PPOPNQRP
Kchashu	LPTPPOPP
Kcheddar	NQQOPSOO
Kcheeseburger	JSPPQQRP
Kchestnut	TKPPQQPP
Kchicken	LRTOSRKO
Kchilly	OMXPLPPP
Kchip	KWLOPUNO
Kchocolate	NTMOVONO
Kchole	RJTPPQOP
Kchop	LQPPQSOP
Kchorizo	NPSPMRPP
Kchow	OJPPSTPP
Kchoy	PTLPRNQP
Kchutney	LSTPMNSP
Kciabatta	SJQPSPPP
Kcilantro	ONVPONQP
Kcinnamon	PTOPKRPP
Kclass	VRMPNNPP
Kclock	WOPPOLOP
Kclub	PPPPPORO
Kcoated	OKKP[QPP
Kcoating	OMNPVPPP
Kcob	QQOPPVJP
Kcoconut	RNQOPQPO
Kcod	RLRPPPQP
Kcoffee	PVKORPMO
Kcoke	SRNPMQPP
Kcolada	WLPPPMPP
Kcold	OTRPMNQP
Kcoleslaw	NRTPKORP
Kcollard	MTSPLPPP
Kcombo	MWPPLPPP
Kcooked	OPJOUSQP
Kcooky	NUNQQOOP
Kcorn	JPVPQPQP
Kcornflake	XJQPONPP
Kcouscous	RSPPMNPP
Kcovered	OMUPOQPP
Kcracker	KVMOMXOO
Kcream	LYMPOOPO
Kcreme	LSRPMSPP
Kcrisp	LQOPPSRP
Kcroissant	MMQPTROP
Kcrouton	PORPNOSO
Kcrunch	KVRPMQPP
Kcrust	OKMOZQOP
Kcucumber	MRTPMOQP
Kcup	JNOPUTPP
Kcurd	UNOPNOQP
Kcurtido	PNTPNPPP
Kcustard	HTSPOPRP
Kcut	NOQPPVMP
Kcycle	VKPPPNPP
Kdad	UJPPQPPP
Kdal	NPMPVQMP
Kdate	SRMPPPPP
Kday	\\KNPOMOP
Kde	RSJPTMPP
Kdegree	MNPPSSPP
Kdid	RLOPQRPP
Kdidnt	VSLOOMPP
Kdiet	QMNPTQPP
Kdigestive	NTPPMQPP
Kdinner	OPMO[MOO
Kdip	L]IPPPOP
Kdipped	MMVPPQPP
Kdipping	NTOPPMSP
Kdo	TLPPPPPP
Kdog	TMOPOPPP
Kdone	XNPPMNOP
Kdoor	VKOPPPPP
Kdosirak	KUPPPPPP
Kdoubanjiang	PLUPOPPP
Kdouble	LSSPNPPP
Kdown	QSMPOOPP
Kdrained	OJZPNPPP
Kdrank	JXNPQPPP
Kdried	LSUPKPRP
Kdrink	IVONVOPO
Kduck	LSPPOPQP
Keach	VNOPOOPP
Kearl	LSPPTNOP
Keasy	QRNPOPPP
Keat	OSQPNPPP
Keaten	OPTQJPRP
Keating	WMPPPKRP
Keel	PTOPMPPP
Kegg	MNRPOTQO
Keggnog	RNPPPPPP
Kenergy	_IPPMKQO
Kess	KPPPUPPP
Keveryone	TLPPPPPP
Kextra	OVOPNPOP
Keye	ZINPOOPP
Kf	VOPPPLPP
Kface	ZGPPPPPP
Kfast	WMPPPMPP
Kfat	HQNO[PPP
Kfeta	MQQPORQP
Kfever	WQJPOPPP
Kfilled	KROPUPPQ
Kfilling	NLZPMPPP
Kfinger	MPPPPUOP
Kfinish	NONPVPPP
Kfish	SIUPOQOP
Kflaked	PTNPOPPP
Kflan	RKSPPPPP
Kflat	TLOPSOPP
Kflavored	LMYPOPPP
Kflour	KRTPNQPP
Kfluffy	VPOPPLPP
Kfocaccia	MPQPSPPP
Kfood	TPPPLPRO
Kfor	\\JNNVKNO
Kfree	TNNPPPPP
Kfridge	WMMPOPPP
Kfrijole	KRTPPPPP
Kfront	SMSPMPPP
Kfrosted	KTPPPRPP
Kfrozen	MMOPVRNP
Kfruit	LPMOWTMO
Kfry	JTNORULP
Kfull	TKPPROPP
Kgalbi	WJOPPPPP
Kgandule	PTPPMPPP
Kgarden	QVPPJQPP
Kgarlic	JXNONUOP
Kgave	SQPPPLQP
Kget	XMOPOOPP
Kghanoush	QPPPPPPP
Kghee	OTMPOMTP
Kginger	MRSPNOQP
Kgingerale	POOPOUNP
Kgirl	VLPPNSMP
Kglass	OTRPNPNP
Kgo	PRMPUNOP
Kgone	XNNPPLPP
Kgood	RLUPNPOP
Kgot	\\MOOPHRO
Kgourd	POTPMPPP
Kgow	MOOPSTNP
Kgrain	KTRPOPPP
Kgranola	QTPPPONO
Kgrape	UONPQPPN
Kgrapefruit	VMLPQQPP
Kgreek	OXLPRLOP
Kgrilled	VOROKPOO
Kguinea	WJPPPPPP
Khad	]ROONHNO
Khair	XJPPPPPP
Khalo	NNPPPTPP
Kham	MNUPRPNP
Khand	MVPPNQPP
Khandi	RLRPPPPP
Khar	TJRPROOP
Khaving	UOPPPLPP
Khead	IPPPPWPP
Kheart	LUOPQPPP
Kher	WMOPPOOP
Khere	VPPPPLOP
Kherring	UPPPPKPP
Khike	WNPPNNPP
Khis	UOOPMPPP
Khome	SVQPKMOP
Khomemade	JMHPeONP
Khoney	KTPPPQPP
Khorseradish	PVJPPPPP
Khot	QQRPPONP
Khotcake	KVPPPPPP
Khouse	YLPPNNPP
Khovi	PKUPPPPP
Khr	XIOPPPPP
Khummus	QPNPQQOP
Khungover	VPPPPJPP
Ki	ZQNOOKON
Kice	NORPRPPP
Kiced	LSLOVNRP
Kicing	LLQPWPPP
Kikan	QMQPQPPP
Kim	ULOQPOPP
Kinch	GPPPPYPP
Kinside	NG\\PNRPP
Kinstant	TKOPROQP
Kinstead	MPRQNRPP
Kinto	LNVPPPPP
Kis	[JOPPLQO
Kisland	MOPPPTPP
Kit	TNUOLNPO
Kitem	WJOPSMPP
Kjam	TRPPIQOO
Kjerky	ULOPPPPP
Kjuice	JOQORSSP
Kjust	TPNONSNP
Kk	SPPPNMSO
Kkacang	PSSPJPPP
Kkcal	EOPPONP_
Kketchup	QKWPMPPP
Kkid	VKRPNPPP
Kkidney	POTPNPPP
Kkimbap	RLPPRQPP
Kkimchi	LPUPONRP
Kkind	VMQPMNQP
Kkiwi	OWPPKNQP
Kkombucha	PLNPVPPP
Kkopitiam	OPVPMNOP
Kkoya	PPLPTPPP
Klamb	TNOPOQOP
Klane	UMOPOPPP
Klardon	KPUPPPPP
Klarge	MPQPQQPP
Klassi	PRRPLQPP
Klate	TPPPOOOP
Klater	VPOONMQO
Klatte	LTPPSQOO
Klayer	ISTPPPPP
Kleaf	UPLPPPPP
Klech	OSSPKPPP
Klecture	TONPOPPP
Kleek	NNNPWPPP
Kleft	NTQPLQPP
Klemon	OSMSPPNO
Klemonade	NKSPTPQP
Klettuce	SMVOMOPO
Klight	MQLPUSPP
Klike	QMPOQUNO
Kline	WKPPPOPP
Klog	VKPPPOPP
Klol	\\KPKPOPP
Klowsugar	OMMPWPPP
Klunch	WPPOOIRP
Kluncheon	OSSPJPPP
Klychee	MUPPNPPP
Kmacaron	WKNPPPPP
Kmacro	QJSPSNPP
Kmade	SQMPRNPP
Kmanaged	ROSPMOPP
Kmandu	MNOPUQPP
Kmango	QNOPQSOO
Kmani	TLSPNPPP
Kmaple	LQPPOTPP
Kmargarine	KSLPWPPP
Kmargherita	RTPPPKPP
Kmarinara	OOSPNOSP
Kmarinated	TPNPOMSP
Kmartini	OMPPPTPP
Kmasala	LRRPSPMP
Kmash	RTPPNMPP
Kmask	WKMPPPPP
Kmatcha	PRMPTOOP
Kmayonnaise	MOWOQMPO
Kmcdonald	QLPPSPPP
Kme	]EPOPNQP
Kmeal	PWPPUHON
Kmean	WLQPPPLP
Kmeat	KMNP]OOP
Kmedium	JPOPUSOP
Kmeeting	VPOOPMNP
Kmei	TJOPRQPP
Kmelon	RSLPRMPP
Kmelt	VLPPQNPP
Kmi	WKOPPOPP
Kmicrowave	SSPPMONP
Kmilk	HQSNWORN
Kmin	ZMKOOPPP
Kmince	SMTPLROP
Kminced	OMSPRQPP
Kmine	TMPPPOPP
Kmini	FSNPUUOP
Kmint	JUQPMQRP
Kmix	LONPXRMP
Kmixed	QJRPSPQP
Kml	KPPPPUPP
Kmocha	LROPPSPP
Kmode	WJPPOPPP
Kmomo	PNMPSRPP
Kmore	TWLPNPLP
Kmorning	QTOPPLPP
Kmozzarella	UJWPKOQP
Kmuesli	VOOPMOPP
Kmultigrain	MOSPQPPP
Kmum	SOPPRKRP
Kmuscat	LOPPPUQP
Kmushroom	PNRPRPOP
Kmutton	QMTPNPPP
Kmy	YQOOLLPP
Knaan	PWOPJULO
Knail	YGPPPPPP
Knapa	PKWPOPPP
Knasi	OQKPUPPP
Knavratri	KRPPSPPP
Knever	WLPPPPMP
Knew	ULPPQOPP
Knext	UOOPPOPP
Knight	YNQPLKNQ
Kno	ULTPRHSO
Knonfat	JUNPUPPP
Knooch	PLTPPPPP
Knoodle	ORRPRMOO
Knori	ONTPOPPP
Knot	KPRPSMSP
Knothing	PTNPOPOP
Knugget	WMOPPQLP
Knut	QPMPRRNP
Knutella	OSPPPKRP
Ko	PVKPOKVP
Koat	LNQPVQPP
Koil	UOOPMNSO
Koj	KVOPPQPP
Kok	TLPPPPPP
Kold	UOQPONPP
Kolive	QQUPJPOP
Komelette	TWNPREPP
Konce	JTPSPPPP
Konigiri	KWNPOQPP
Konion	NKYOMTPO
Konsen	PQKPUPPP
Korange	UTPPLPMO
Kout	WPOONOOO
Koven	XQOPNKPP
Kover	RKWONPQO
Koyster	NWMPORNP
Kpack	LOQPQRRP
Kpacked	SRRPKOPP
Kpad	UKOPROQP
Kpain	VOPPPLPP
Kpakora	SSPPMMPP
Kpancake	SOOPOPPP
Kpanini	OJNPYQPP
Kpapadum	PTIPSQOP
Kpapaya	UPNPNPPP
Kparatha	ULOPOQOP
Kparmesan	PSNPOPPP
Kpassata	OPRPOPPP
Kpassionfruit	OSSPKPPP
Kpasta	MRMPTNQP
Kpaste	PPWPKPPP
Kpastry	KRVPOPPP
Kpatty	JROPRSOP
Kpav	NLVPPQPP
Kpeach	NTOPNPQP
Kpearl	LOSQQRPP
Kpepper	MMXOMRPO
Kpepperoni	JWPPOROP
Kperilla	MMUPQPPP
Kpesto	LWQPMOPP
Kphoto	WLPPPNPP
Kpickle	RRQONOOP
Kpickled	LUSPLPPP
Kpie	WITPQNMP
Kpiece	LNRPQUPP
Kpink	VLPPPNPP
Kpinto	PNWPLPPP
Kpita	PLOPUQPP
Kplace	ROOPQOPP
Kplain	PKSPOTPP
Kplan	XLOPPMPP
Kplantain	NXMPNPPP
Kplate	HUPPNRTP
Kplatter	KTPPRPPP
Kplenty	SPOPOPPP
Kplum	NQMPSPNS
Kpm	QTPPNONP
Kpod	TNRPMPPP
Kpoint	WQPPLMPP
Kpop	KQSPPRPP
Kporiyal	PWPPIPPP
Kpork	LNUOSPPO
Kportion	LPOPSOTO
Kpot	VIPPPSNP
Kpotato	MQQPPSOO
Kprecooked	PMNPUPPP
Kpregnant	UNPOPNPP
Kpressed	MPPPPSPP
Kpretzel	SSLOTMOO
Kprince	QOUPLPPP
Kproblem	WIPPPPPP
Kprosciutto	LTRPOPPP
Kprotein	RONOUPOO
Kpub	PSNPOQPP
Kpudding	MSORNRPP
Kpuerto	IRIP\\PPP
Kpuff	KRSPOROP
Kpumpkin	QLPOTRNP
Kpurple	PUOPLPPP
Kquesadilla	LPMPSTPP
Krain	UNNPPPPP
Kraita	PSMPPNRP
Kramyeon	VOQPPLOP
Kran	WJPPPPPP
Kranch	NYLRLPPP
Kraspberry	RTLPOPPP
Kraw	MPTPNSNP
Kred	LRSPMTNP
Krepeat	XHPPPPPP
Krest	OPOPOOUO
Krevision	ULPPPPPP
Krican	KOPPWPPP
Krice	ORTOPQLN
Kripe	NMNPQVPP
Kroad	UMNPPPPP
Krock	QKSPPQPP
Kroll	GMPOVTSO
Krolled	PLTPNSPP
Kroom	OSPPOPPP
Krose	RQQPMPPP
Kroti	RNMPSWIP
Krun	UMRQMMPP
Krye	NTSPKPPP
Ksaaru	LTPPPMSP
Ksabrina	TNNPPPPP
Ksagu	PPPPPKUP
Ksaid	ULPPPPPP
Ksake	LQPPPVNP
Ksalad	OULOSORO
Ksalt	QSQPRJPP
Ksalted	MNOPVPPP
Ksaltine	SLPPSPNP
Ksam	VNPPPMPP
Ksamosa	WKPPPPPP
Ksandwich	MNNOYPOO
Ksatsuma	OROPSPMP
Ksauce	QOQNSNPO
Ksauerkraut	KOQPPUPP
Ksausage	SLQOOUNO
Ksay	VJPPPPPP
Kscallion	MOXONQOP
Kscoop	PMQPRQPP
Kscrambled	UKLPUPPP
Kscratch	KUPPPPPP
Ksea	LRRPNSPP
Kseafood	SKNPUOOP
Kseasoning	KTPPQPPP
Kseat	UPPPNNPP
Ksecond	PROPOPPP
Kseparated	POLPVPPP
Kserved	SKPPPRPP
Ksession	WMPPPLPP
Kset	UOOPQMPP
Ksev	OMSPQPPP
Kshake	KQOPTSPN
Kshaped	WPPPPIPP
Kshepherd	TNOPPPPP
Kshift	VNPPPMPP
Kshiro	MVOPOPPP
Kshoot	PPLPTPPP
Kshop	WMRPNOOO
Kshortbread	KVOPPPPP
Kshot	JUNPPTPP
Kshredded	RLQPRNQP
Kshrimp	LRSONSQO
Kside	OWIPOSPP
Ksimmered	NPVPMPPP
Ksince	TQOPOMPP
Ksize	LORPPOUP
Ksized	HPPPPWRP
Kskewer	NNQPRSPP
Kskinless	NSNPUMPP
Kskinon	KNNPZPPP
Kskirt	TPPPPLPP
Ksky	VLPPOPPP
Kskyr	SKOPSMSP
Kslaw	MUQPOONP
Ksleep	XOQPOIPP
Kslice	JOOOQTTO
Ksliced	NOWOMPQO
Ksmall	HVRPQPPP
Ksmoothy	JPNPXQPO
Ksoaked	PJWPOOPP
Ksoda	MQUOOPOP
Ksoft	TMLPSQPP
Ksoju	PULPOPPP
Ksome	PNSOOPRO
Ksorry	WOPPPKPO
Ksoup	QYMOPLOO
Ksour	KQTRNQQP
Kspear	QONOOTPO
Kspecial	KPPPTQPP
Kspicy	ITTPQOPP
Kspinach	ORTPJPQP
Kspread	MYMPNQPP
Ksquash	NOSPPQPP
Ksquat	TPPPPLPP
Ksriracha	PTMPOPPP
Kst	VKOPQOOP
Kstar	UPOPONPO
Kstep	XOPPOLOP
Kstew	RLPPRRNP
Kstick	NROOQTNP
Ksticky	POUPKQPP
Kstill	SOQPOOPP
Kstirred	RNSPNPPP
Kstrawberry	OTQPOPNP
Kstrip	PNSPNORP
Kstyle	QMMPVPPP
Ksub	OTPPSKPP
Ksugar	PTPOMQOP
Ksugarfree	LOKPYQPP
Ksultana	SNPPPSMP
Ksupper	RSOPPLPP
Ksweet	OSRPIQSP
Kswiss	TJWPNMPP
Ktabbouleh	UOPPPLPP
Ktaco	NMMPUTOP
Ktahini	NOUPOPPP
Ktamagoyaki	SKRPPPPP
Ktang	KSXPNNOP
Ktartare	PNUPMOQP
Ktau	MQQTNPPP
Ktea	NVIOTNQP
Ktemperature	JPVPPPPP
Kteng	WOLPNPPP
Kteriyaki	JURPOPPP
Ktexa	MOSPNSPP
Kth	XIOPPPPP
Kthali	NUMPOPPP
Kthat	WRQPOGQO
Kthey	VOPPPLPP
Kthi	WPPPOKPP
Kthick	NPRPRPOP
Kthin	IRPPSSPP
Kthing	VPQPLNPP
Kthousand	PKVPOPPP
Kthreeinone	KWOPPOPP
Kthrough	UMSPMNPP
Ktill	XOOPNLPP
Ktiny	KPPPPUPP
Kto	[NPOLLPO
Ktoast	UQMOPOOO
Ktoday	\\LOOPKOP
Ktoffee	QKTPPPPP
Ktofu	TSROMJQO
Ktogether	PUPPKPPP
Ktomato	OOVOPQNO
Ktomorrow	WPPMPPMP
Ktonic	JTPPRQPP
Ktoo	KUQPOROP
Ktop	RWJPNPOO
Ktopped	JNUPQRPP
Ktopping	RRONQLRO
Ktortilla	NLPPN[MP
Ktoum	POLPUPPP
Ktrimming	OPLPTPPP
Ktruffle	KUPPPPPP
Ktteok	ONTPPPPP
Kturnip	QNRPOPPP
Ktype	QMMPWPOP
Kum	MQOPPSPP
Kunder	NKTPOTOP
Kunsweetened	NRJOVQOP
Kup	RVMONNPP
Kus	VKPPOPPP
Kusual	MURPLPPP
Kvalley	KPPPPSRP
Kvanilla	KPRPTSMP
Kvegetable	SNMOWLOP
Kvinaigrette	OQRPONRP
Kvista	UKPPPPPP
Kvodka	NTNPQPPP
Kwafer	UPOPMPOP
Kwait	[OMPPMLP
Kwalk	ZLPPPLPP
Kwalking	ORTPLPPP
Kwalnut	NPSPPOPP
Kwas	UMJNZNOO
Kwater	NUQOOPOO
Kwe	[KNPPMPP
Kweather	ULPPPOPP
Kweekend	ZIPPNOPP
Kwell	VSPPPHPP
Kwent	TMPPPPPP
Kwere	TTOPNHSP
Kwhat	RNPPPPPP
Kwheat	OTLPQPQP
Kwhich	FNJOgONO
Kwhile	TNNPORPP
Kwhite	MOQOVQMO
Kwhole	SLSPNQPP
Kwholemeal	PHPPYPPP
Kwild	MQRPOQPP
Kwine	RVRPMMNP
Kwithout	MPRPPNSP
Kwork	WLQPNPOP
Kworth	\\IOPNPOP
Kwould	RPPPPNPP
Kwrap	UFNP\\NOP
Kwrapped	MKXPQPPP
Kyam	PKTPQPPP
Kyolk	OJYPPOOP
Kyorky	PMVPMPPP
Kyoutiao	QOJPUPPP
Kzero	LTMPUOPP
K奶	PONPRULP
K完	VPOPKPPP
K珍珠	OONPTPPP
K肉松	UOPPLPPP
K虾滑	MSOPPPPP
K豆浆	LTPPPTLP
K饺子	OUPPPKPP
K麻酱	NUNPOPPP
K멸치볶음	PUMPNPPP
K빼고	VOOPMPPP
K상추	KQUPOPPP
L#0/003/4  full	LPOPTPPP
L#0/04  ground	POMPSPPP
L#01  corn	PUKPPPPP
L#01  donne	UMOPOPPP
L#01  go	TLPPPPPP
L#01  mochi	PKUPPPPP
L#01  nest	UMNPPPPP
L#01  pav	PQOPPPPP
L#01  pita	PLTPPPPP
L#01  roll	WKOPOPPP
L#01  t	ULOPOPPP
L#01  topping	NLWPOPPP
L#02  #w2	PLPPPUPP
L#02  biscuit	UMOPOPPP
L#02  carrot	PLUPPPPP
L#02  fishball	PNRPPPPP
L#02  frozen	PKVPPPPP
L#02  mandu	PVJPPPPP
L#02  more	VKOPPPPP
L#02  nos	WLOPNPPP
L#02  orange	QLSPPPPP
L#02  pav	PJVPPPPP
L#02  pod	WJPPPPPP
L#02  rasher	UKQPOPPP
L#02  seed	XHPPPPPP
L#02  spicy	OQLPUPPP
L#02  spray	VLOPOPPP
L#02  t	WJPPPPPP
L#02  tender	LTPPPPPP
L#02  tostada	PULPPPPP
L#02  ula	UKPPPPPP
L#02  vrat	KUPPPPPP
L#02  wrap	RKTPPPPP
L#02 in - #01	PPPPTMPP
L#03 and a	MPPPPSPP
L#04  day	KPPPUPPP
L#04  my	KPSPQPPP
L#exactg  #exactg	RPPPPTKP
L#exactg  arborio	PMSPPPPP
L#exactg  baked	MOTPPPPP
L#exactg  broccoli	PLTPPPPP
L#exactg  cheddar	PMSPPPPP
L#exactg  coconut	PUNPOOPP
L#exactg  dry	PLUPPPPP
L#exactg  extra	KQSPPPPP
L#exactg  falafel	PSNPPPPP
L#exactg  fiber	SMPPPPPP
L#exactg  greek	PKUPPPPP
L#exactg  jumbo	PRTPPJPP
L#exactg  kernel	NMUPPPPP
L#exactg  nonfat	PTMPOPPP
L#exactg  oat	PMTPOPPP
L#exactg  onion	PTLPPPPP
L#exactg  podded	NNTPPPPP
L#exactg  proat	UKPPPPPP
L#exactg  protein	UPLPPPPP
L#exactg  raw	OMUPPPPP
L#exactg  roasted	PTLPPPPP
L#exactg  serving	OMPPPVPP
L#exactg  skinless	PPKUPPPP
L#exactg  slice	PMPPPSQP
L#exactg  sugar	XKMPPPPP
L#exactg  whole	SSRPPMKP
L#exactg  wild	PTLPPPPP
L#exactg  yogurt	PNSPPPPP
L#exactg of baked	LTPPPPPP
L#exactg of boiled	LVNPPPPP
L#exactg of brewed	MTPPPPPP
L#exactg of buttery	UKPPPPPP
L#exactg of chewy	UKPPPPPP
L#exactg of cooked	KXOPOPPP
L#exactg of crisp	ROPPPPPP
L#exactg of crispy	VKNPPPPP
L#exactg of custard	UKPPPPPP
L#exactg of homemade	LTPPPPPP
L#exactg of pepper	WJOPPPPP
L#exactg of raw	NUNPPPPP
L#exactg of silky	SMPPPPPP
L#exactg of sticky	VKPPPPPP
L#exactg of syrup	TLPPPPPP
L#exactg of tangy	UKPPPPPP
L#exactg of warm	XHPPPPPP
L#exactjin  #02	LOPPPTPP
L#exactml  almond	PRNPPPPP
L#exactml  coconut	PLTPPPPP
L#exactml  diet	PWIPPPPP
L#exactml  unsweetened	PJVPPPPP
L#unitbite of a	UPPPPKPP
L#unitcup  cooked	MMWPPPPP
L#unitcup  cottage	PKUPPPPP
L#unitcup  cut	LTPPPPPP
L#unitcup  dry	KOWPPPPP
L#unitcup  oat	PNRPPPPP
L#unitcup of bright	TMPPOPPP
L#unitcup of chunky	TLPPPPPP
L#unitpiece  spicy	NMVPPPPP
L#unitpiece of garlicky	SMPPPPPP
L#unitscoop  isolate	ONSPPPPP
L#unitshot  extra	KPUPPPPP
L#unitslice  buttered	OSNPPPPP
L#unitslice  cheese	PSMPPPPP
L#unitslice of cucumber	PKUPPPPP
L#unitslice of wholemeal	PLUPPPPP
L#unitsquare of chocolate	PTMPPPPP
L#unittablespoon  hl	NTOPPPPP
L#unittablespoon  olive	PLTPPPPP
L#unittablespoon  vinaigrette	PMSPPPPP
L#unitteaspoon  sugar	PLUPPPPP
L#w0half  coffee	NPSPPPPP
L#w0half  egg	PKUPPPPP
L#w0half  lemon	PLUPPPPP
L#w0half  lemonade	NNUOPPPP
L#w0half  milk	NNVOOPPP
L#w0half  noodle	UOLOQPPP
L#w0half  rice	QMJPWPPP
L#w0half  roll	TLPPPPPP
L#w0half  strength	LPOPTPPP
L#w0half of #w1	TPPPPNOP
L#w1  batata	PLTPPPPP
L#w1  energy	PPPPUPMO
L#w1  ripe	UOLPPPPP
L#w2  season	KPOPVPPP
L#w2  soft	UKPPPPPP
L196  double	OMOPUPPP
L7up  free	MPOPTPPP
L^  #04	LPPPOUPP
L^  #unitclove	PUPPPKPP
L^  #unitpot	PUPPPKPP
L^  #w0a	MNPPPVPP
L^  #w0shared	OOPPPSPN
L^  100%	TLPPPPPP
L^  30%	SMPPPPPP
L^  5	TLPPPPPP
L^  50%	TLPPPPPP
L^  aunitside	TPPPPLPP
L^  b	SMPPPPPP
L^  baby	TLPPPPPP
L^  banana	LTPPPPPP
L^  benedict	UKPPPPPP
L^  bfast	UKPPPPPP
L^  bit	TOPPPMPP
L^  blood	UKPPPPPP
L^  bourke	LTPPPPPP
L^  brain	SMPPPPPP
L^  burrito	NRPPPPPP
L^  candy	TLPPPPPP
L^  carrot	TMPPPPPP
L^  cereal	MSPPPPPP
L^  champagne	UKPPPPPP
L^  chippy	KUPPPPPP
L^  club	KVPPPPPP
L^  combo	JVPPPPPP
L^  costa	VJPPPPPP
L^  costco	TLPPPPPP
L^  crabby	TLPPPPPP
L^  crispy	KUPPPPPP
L^  cu	LTPPPPPP
L^  cutting	SMPPPPPP
L^  dabba	WIPPPPPP
L^  dessert	TLPPPPPP
L^  dinner	WJPPPPPP
L^  dr	TLPPPPPP
L^  elevense	UKPPPPPP
L^  extra	MSPPPPPP
L^  free	TLPPPPPP
L^  frozen	MSPPPPPP
L^  fry	LUPPPPPP
L^  full	JVPPPPPP
L^  g	MTPPPOPP
L^  gate	SMPPPPPP
L^  grande	NOPPPTPP
L^  gs	HXPPPPPP
L^  gujju	LTPPPPPP
L^  half	TLPPPPPP
L^  harmless	MTPPPPPP
L^  hoesik	TLPPPPPP
L^  homemade	TLPPPPPP
L^  hong	KUPPPPPP
L^  innocent	KUPPPPPP
L^  inside	JVPPPPPP
L^  item	UPPPPKPP
L^  kena	SMPPPPPP
L^  konbini	KUPPPPPP
L^  layover	TLPPPPPP
L^  leftover	VJPPPPPP
L^  lemon	LTPPPPPP
L^  london	KUPPPPPP
L^  louisa	KUPPPPPP
L^  made	TMPPPPPP
L^  madeleine	VJPPPPPP
L^  manner	LUPPPPPP
L^  marigold	LTPPPPPP
L^  meal	TMPPPPPP
L^  meat	MUPPNPPP
L^  medium	OOPPPSPP
L^  mon	TLPPPPPP
L^  mr	TLPPPPPP
L^  mtr	LTPPPPPP
L^  mug	LVPPPMPP
L^  natto	MSPPPPPP
L^  new	TLPPPPPP
L^  nyonya	KUPPPPPP
L^  office	VKPPPPPP
L^  olive	UKPPPPPP
L^  open	LTPPPPPP
L^  pad	MSPPPPPP
L^  payday	UKPPPPPP
L^  piece	UMPPPOPP
L^  poppy	TMPPPPPP
L^  potato	LTPPPPPP
L^  q	RNPPPPPP
L^  quest	MTPPPPPP
L^  red	VKOPPPPP
L^  rokeby	NRPPPPPP
L^  saffola	LTPPPPPP
L^  sahur	TLPPPPPP
L^  salad	NSPPPPPP
L^  salt	MSPPPPPP
L^  saw	TLPPPPPP
L^  scroll	MSPPPPPP
L^  shady	UKPPPPPP
L^  sheet	LVPPPNPP
L^  short	WJPPPPPP
L^  sour	WJPPPPPP
L^  sticky	MSPPPPPP
L^  surf	MSPPPPPP
L^  sweet	ULOPPPPP
L^  tall	NOPPPTPP
L^  tea	UKPPPPPP
L^  tropical	MSPPPPPP
L^  tuna	MNUPPPPP
L^  twice	LTPPPPPP
L^  twining	LTPPPPPP
L^  upper	LUPPPPPP
L^  veal	NRPPPPPP
L^  vegetarian	LTPPPPPP
L^  warm	JVPPPPPP
L^  wheat	NTPPOPPP
L^  wholefood	SMPPPPPP
L^  wine	TLPPPPPP
L^  zi	SMPPPPPP
L^  上班摸	TLPPPPPP
L^  夜	VJPPPPPP
L^  妈妈	TLPPPPPP
L^  小龙虾	UKPPPPPP
L^  昼	UKPPPPPP
L^  黑	LTPPPPPP
L^  야식	SMPPPPPP
L^ \$ #02	UPPPPKPP
L^ \$ #03	VPPPPJPP
L^ \$ #04	TNPPPNPP
La  alien	MPOPTPPP
La  baked	NSPPPPPP
La  beef	NNTPPPPP
La  big	UKPPPPPP
La  black	LUOPPPPP
La  bun	PPQPOPPP
La  cereal	VJPPPPPP
La  coconut	SQMPOPPP
La  crackling	UKPPPPPP
La  crisp	TMPPPPPP
La  deep	VJPPPPPP
La  dream	UKPPPPPP
La  everything	MOOPTPPP
La  extra	ULOPPPPP
La  flour	PMSPPPPP
La  free	VJPPPPPP
La  frozen	KSQPPPPP
La  full	UKPPPPPP
La  go	LPPPTPPP
La  juicy	TNOPPPPP
La  kiwi	NROPPPPP
La  lemon	RPNPPPPP
La  mugful	ULPPPPPP
La  nana	LTPPPPPP
La  nip	UKPPPPPP
La  papad	PKUPPPPP
La  plain	KPUPPPPP
La  poached	OVKPPPPP
La  potato	NMTPQPPP
La  ramekin	SMPPPPPP
La  rice	XKNPPPPP
La  sausage	PKUPPPPP
La  schmear	UKPPPPPP
La  second	WLOPNPPP
La  sizzling	TLPPPPPP
La  sliced	NUNPPPPP
La  steaming	TLPPPPPP
La  stroopwafel	MTPPPPPP
La  sub	MNVPPPPP
La  taste	UKPPPPPP
La  ting	LUOPPPPP
La  toasted	LSRPPPPP
La  warm	VLOPPPPP
La  white	MQRPPPPP
Labout  #03	KPPPPUPP
Labout  #04	GPPPPSVP
Labout  #unitcup	NPPPPOUO
Labout  #w0a	VPPPPNNO
Labout  #w4	KPPPPRTP
Lactually  #w2	KPPPPPUP
Ladded  bacon	NVMOPPPP
Ladded  fat	NPPPTPPP
Ladobo , with noodle	PKOPVPPP
Lafter  #w2	WPPPPOKP
Lair  asam	NONPTPPP
Lalmond  #03	NPPPONUP
Lalmond  breeze	LPPPTPPP
Lalphonso  mango	PMLPWPPP
Lamti  bhaat	PUPPKPPP
Lapple  almond	PTPPLPPP
Lapple  cinnamon	PLOPUPPP
Lapple , sliced	VPJPPPPP
Lapricot  #w0half	PPPPVPJP
Larborio  rice	POMPTPPP
Lare  #w2	TPPPPMOP
Laround  #w2	TPPPPPLP
Laround  #w3	VOOPPPMP
Las  a	TPPPPMPP
Lasahi  dry	OPLPUPPP
Lasize  egg	PLTPPPPP
Lat  #01	SPPPPONP
Lat  #02	YPPPPKLP
Lat  #w3	SPPPPPOP
Lat  aunitbit	KPPPPUPP
Late  #01	KPPPPPUP
Late  #02	IPPPPRVP
Late  #03	KPPPPRSP
Late  #w0half	MPPPPQOU
Late  #w0three	PPPPPPVK
Late  #w1	IPPPPQVP
Late  a	KPPPPTRP
Late the whole	MOPPPTQP
Lattap  chee	PPMPSPPP
Launitbite of tomato	WIPPPPPP
Launitcup of broccoli	PLUPPPPP
Launitcup of cold	TMPPPPPP
Launitcup of creamy	SMPPPPPP
Launitcup of oat	PMSPPPPP
Launitcup of spicy	UKPPPPPP
Launitcup of unsweetened	OTOPPPPP
Launitglass of warm	LTPPPPPP
Launitknob of butter	PKUPPPPP
Launitside of broccoli	NSPPPPPP
Launitslice of country	NTOPPPPP
Launitstack of #w2	NMPPPTPP
Launitteaspoon of honey	PLTPPPPP
Lavalakki with peanut	PMSPPPPP
Layam with nasi	PLTPPPPP
Lbacon  #02	PPPPPKVP
Lbacon  avocado	PKPPUPPP
Lbacon  gruyere	POLPUPPP
Lbagel  scooped	NNYPKPPP
Lbagel  toasted	LOUPPPPP
Lbagel with cream	OSOPOPPP
Lbagel with lox	PUMPNPPP
Lbajji  #02	PPPPOMTP
Lbakar  kaya	PPTPLPPP
Lbaked  by	LPPPTPPP
Lball  grass	PLPPTPPP
Lbanana  kinako	OUPPLPPP
Lbanana  oat	PLOPUPPP
Lbandeja  paisa	NOPPTPPP
Lbao with custard	OMTPPPPP
Lbar  #exactg	SPPPSLOP
Lbar  lemon	PMVPMPPP
Lbar  peanut	POTPMPPP
Lbar , unsweetened	PPMPTPPP
Lbarli  iced	OOMOVPPP
Lbaskinrobbin  #04	MPPPTPPP
Lbean  #02	PPPPPUKP
Lbean  rice	POUPMPPP
Lbeef  ragu	PPLPTPPP
Lbeef  rice	PLQPSPPP
Lbeef  shank	PPKPUPPP
Lbeef  yolk	PPUPKPPP
Lbeef or pork	PPLPTPPP
Lbeef with potato	PLPPTPPP
Lbeer  #04	LPPPUPOP
Lbeer  battered	PMLPWPPP
Lbelly  buttered	PMUPMPPP
Lbfast  egg	MSPPPPPP
Lbig  apple	ULPPPPPP
Lbig  cheese	VKPPPPPP
Lbiryani  chicken	PPUPKPPP
Lbiryani  mutton	PPWPJPPP
Lbiscuit  base	JPPPWPPP
Lblack  sesame	POMPTPPP
Lblanket  burrito	UKPPPPPP
Lboiling  water	RPLOSPPP
Lbone in chicken	OONPTPPP
Lbottle of cold	TLPPPPPP
Lbought  a	TPPPPLPP
Lbought  egg	ULPPPPPP
Lbowl  base	UPNPNPPP
Lbowl  chicken	PNTPNPPP
Lbowl  rice	POUPKPPP
Lbread  butter	PVPPKPPP
Lbread , marble	OPLPUPPP
Lbreast  #unitpack	PPPPPMSP
Lbreast , skinon	PPJPVPPP
Lbrisket  rice	PKPPUPPP
Lbrought  a	KPPPPUPP
Lbruschetta , tomato	PNTPNPPP
Lbuckwheat  noodle	PPGPYPPP
Lbuldak  #02	PPPPVNLP
Lbun , small	OPOPXOLO
Lbundle with tsuyu	NTNPPPPP
Lburger  double	MOVPNPPP
Lburger  no	WPNPLPPP
Lburger with the lot	POLPWPPP
Lburned  energy	TPPPPPPL
Lburnt  butter	PMPPTPPP
Lburrata  tomato	PTPPMPPP
Lburrito  rice	PMOPUPPP
Lburrito , with bean	PPMPTPPP
Lburrito with rice	PLTPPPPP
Lbutter  #02	OPPPVOMP
Lbutter  energy	PPPPPPJV
Lbutter  flavored	KPPPUPPP
Lbutter  shrimp	OMNPVPPP
Lbutter and banana	PNPPRPPP
Lby  #w1	TPPPPPMP
Lcabbage , with apple	PNOPTPPP
Lcake  #01	OPPPPMUP
Lcake  #unitslice	PPPPPKUP
Lcake  black	LPUPOPPP
Lcake  custard	OOVPLPPP
Lcandy  grape	PLNPVPPP
Lcantaloupe  papaya	PTOPMPPP
Lcarrot  apple	POOPRPPP
Lcarrot , gravy	PPTPMPPP
Lcarrot with or without	MPPPTPPP
Lcasserole , madewith cook	MPNPUPPP
Lcelsius  peach	OPTPMPPP
Lcha  lua	OPMPTPPP
Lchai with soy	PLTPPPPP
Lchalk and cheese	SOOPOPPP
Lchapati  #02	NPPPOMWP
Lcheese  caper	PUOPLPPP
Lcheese  filled	HPPPXPPP
Lcheese  flavored	KPPPUPPP
Lcheese  slice	PPPPUPKP
Lcheese , with gelatin	PNOPTPPP
Lcheese and cucumber	PNPPRPPP
Lcheese and tomato	PTOPNPPP
Lcheese on toast	OOMPVPPP
Lcheeseburger  animal	MPUPNPPP
Lcherry  vanilla	OPMPTPPP
Lchicken  #05	NPPPNPUP
Lchicken  #unitcup	PPPPPTLP
Lchicken  #unitpiece	PPPPPKUP
Lchicken  avocado	PKQPTPPP
Lchicken  baked	OTOPNPPP
Lchicken  breast	PONPTPPP
Lchicken  curry	PLPPTPPP
Lchicken  dinner	HPPPXPPP
Lchicken  drumstick	PPMPSPPP
Lchicken  egg	PSSPKPPP
Lchicken  flatbread	PLPPTPPP
Lchicken  flavored	KPPPVPPP
Lchicken  noodle	PPUPKPPP
Lchicken  orzo	PKPPUPPP
Lchicken  pesto	PMPPTPPP
Lchicken  rice	PSRPJPPP
Lchicken  roti	PWPPJPPP
Lchicken  skinless	OPPULPPP
Lchicken  teriyaki	PNMPUPPP
Lchicken  thigh	OONPUPPP
Lchicken  tomato	PNMPUPPP
Lchicken and sweet	PUPPKPPP
Lchilla  #02	PPPPPLTP
Lchip and gravy	PUPPKPPP
Lchocolate  chunk	PPPPSPMP
Lchocolate  coated	LPPPTPPP
Lchocolate  sea	PPLPUPPP
Lchop  rice	PRSPKPPP
Lchow , bean	PLTPPPPP
Lchurro with chocolate	PTMPOPPP
Lchutney  tea	PRPPNPPP
Lcinnamon  sugar	POKPVPPP
Lclam with basil	POLPUPPP
Lclaw  black	PMVPMPPP
Lcocoa  orange	PNMPUPPP
Lcoconut  cream	POLPUPPP
Lcoconut  curry	POLPUPPP
Lcoffee  #w0half	TPOPPPNP
Lcoffee  bagel	PUPPKPPP
Lcoffee  drink	LPPPUPPP
Lcoffee with cream	PVMPMPPP
Lcoke and a	VPPPPJPP
Lcold  turkey	WLOPOPPP
Lcooked  without	LPPPUPPP
Lcorn  cup	PPPPTOOP
Lcorn  salsa	PPJPVPPP
Lcotta  set	TPPPLPPP
Lcouch  potato	TNNOPPPP
Lcracker  #03	NPPPONUP
Lcracker  pack	OPOPVPMP
Lcracker and cheese	PTPPLPPP
Lcrazy  feta	PPKPUPPP
Lcream  pie	PPLPUPPP
Lcream  tea	PUPPKPPP
Lcream and onion	PKMPXPPP
Lcrepe with nutella	PJVPPPPP
Lcrisp  chocolate	PUPPKPPP
Lcrumble with custard	PTLPPPPP
Lcrumpet  dripping	TPPPMPPP
Lcrunchy  peanut	POMPTPPP
Lcucumber  tomato	PKOPUPPP
Lculture  cottage	PMPPTPPP
Lcurd  gravy	PPTPMPPP
Lcurry  #02	PPPPPROP
Lcurry  beef	PPIPWPPP
Lcurry  vegetable	POTPMPPP
Lcurry , red	PPKPUPPP
Lcurry and rice	PVPPJPPP
Ldakgalbi with cheese	PTNPMPPP
Ldal  #02	OPPPPVKP
Ldal  #unitbowl	PPPPPLTP
Ldal  chicken	PWMPLPPP
Ldal and rice	PTPPLPPP
Ldaliya with vegetable	PLUPOPPP
Ldark  green	PMPPSPPP
Lday  #01	UPPPPKPP
Lday  #02	ZPPPPLKP
Lday  #03	TPPPPNPP
Lday  old	LPPPTPPP
Ldaz  green	PLPPTPPP
Ldaz  vanilla	PPKPUPPP
Ldeopbap , spicy	PLTPPPPP
Ldevil on horseback	MPPPTPPP
Ldidnt  touch	VPPPOLPP
Ldinner with cranberry	PNSPPPPP
Ldinner with stuffing	PLVPOPPP
Ldipped in olive	PTMPPPPP
Ldosa  #02	PPPPPKVP
Ldouble  no	JPWPNPPP
Ldrank  #w0half	OPPPPPRO
Ldried  shrimp	PPNPRPPP
Ldrink  iced	ONVPMPPP
Ldrumstick  sambar	PKPPUPPP
Lduck  egg	PNLPUPPP
Ldumpling  #03	LPPPPPUP
Leating  a	MPPPPSPP
Legg  #01	NPPPPLVP
Legg  #02	QPPPONTP
Legg  #exactg	PPPPPUKP
Legg  #unitslice	PPPPPUKP
Legg  #w0half	OPNPSRNP
Legg  #w1	MPPPPPTP
Legg  cheese	PKRPSPPP
Legg  drop	OPPPUONP
Legg  fried	LMQPVPPP
Legg  gravy	PPKPVPPP
Legg  rice	PQUPJPPP
Legg  small	PPPPPRLS
Legg  thick	PSSPLOOP
Legg  white	QOLPUPPP
Legg  yolk	OPJPWPPP
Legg and feta	PVLPNPPP
Legg on toast	PKOPVPPP
Legg with bacon	PTLPOPPP
Lenergy  #exactg	TPPPPLPP
Lenjoyed  #exactg	MPPPPTOP
Lenjoyed  a	JPPPPVPP
Lextra  #05	LOPPPPPU
Lextra  #w1	KPPPPNWP
Lextra  a	MOPOQSSO
Lextra  butter	MVOONPPP
Lextra  cheese	OVNOOPPP
Lextra  egg	NYLNOPPP
Lextra  firm	PONPSPPP
Lextra  fried	PWKPOPPP
Lextra  hot	RNJPWPPP
Lextra  pav	NUNPNPPP
Lextra  tau	PTNPOPPP
Lfafda  jalebi	PTPPLPPP
Lfage  2%	PPKPUPPP
Lfage  nonfat	MONPVPPP
Lfan with bamboo	PVKPPPPP
Lfarmer  cheese	PONPTPPP
Lfastfood , small	PPOPUONP
Lfat  added	LPPPUPPP
Lfat  trimmed	NPMPUPPP
Lfiber  #w1	OPPPTNOP
Lfig  jam	PKOPVPPP
Lfilled with rice	PKPPUPPP
Lfilled with vegetable	PPJPVPPP
Lfillet  #02	PPPPOJWP
Lfinish the broth	KPPUPPPP
Lfinish the noodle	VOOMOPPP
Lfish  rice	PKOPWPPP
Lfish , papadum	PJVPPPPP
Lfish and chip	QMOPTPPP
Lfluffy  #w2	OVPPPKPP
Lfog , earl	PMSPPPPP
Lfor  #01	UPPPPKPP
Lfor  #w1	RPPPPSKP
Lfor  a	MPPPPTOP
Lfor  tea	XIOPPPPP
Lfrancomanca  no	LPPPTPPP
Lfresh  mozzarella	PPMPSPPP
Lfresh , peeled	PPMPTPPP
Lfried  cauliflower	PMPPSPPP
Lfried  rice	PMOPUPPP
Lfrom  #02	IPOPPXOP
Lfrom  #exactg	OPPPPVKP
Lfrom  a	TPPPPMOP
Lfrom  jo	ULPPPPPP
Lfrom  juice	TOMPOPPP
Lfrozen  #w1	WPPPPPJP
Lfrozen  banana	PONPTPPP
Lfruit  filled	MPPPSPPP
Lfruit , frosted	PPMPSPPP
Lfry  #02	OPPPPLVP
Lfry  energy	PPPPPPMS
Lfull  plate	KPPPORTO
Lgai , glutinous	PLTPPPPP
Lgarden  fresh	TLPPPPPP
Lgarlic  rice	PLMPWPPP
Lgelato , pistachio	PNTPOPPP
Lginger  tea	PNPPSPPP
Lgive  a	TPPPPLPP
Lglace and rice	PTLPPPPP
Lglenfiddich  #03	MPPPUPOP
Lgo  banana	UKPPPPPP
Lgo  chocolate	PNXPJPPP
Lgoreng  mcdonald	LPPPTPPP
Lgousto  chicken	PPKPUPPP
Lgrab  bag	LPPPPPUP
Lgrape  green	PNVPMPPP
Lgrape  jelly	PNLPVPPP
Lgreen  papaya	PPLPTPPP
Lgreen ) , no	LPPPTPPP
Lguo  spicy	KPVPOPPP
Lhad  #01	LPPPPPQS
Lhad  #02	GPPPPPWR
Lhad  #03	IPPPPQVP
Lhad  #exactg	MPPPPTOO
Lhad  #w0half	MPPPPOWO
Lhad  #w1	LPPPPOVP
Lhad  #w2	VNPPPKRP
Lhad  #w3	MOPPPQUP
Lhad  aunitbit	GPPPPZPP
Lhad  aunitcup	VPPPPKPP
Lhad  aunitpiece	NPPPPQRO
Lhad  chicken	MRQPPPPP
Lhad  coffee	LTPPPPPP
Lhad  doughnut	UKPPPPPP
Lhad  ratatouille	NSPPPPPP
Lhaidilao  beef	NRSPLPPP
Lhair in a	SPPPPMPP
Lhalf and half	PONPTPPP
Lhalfsugar  l	OPOPNPUO
Lhalloumi  mushroom	PTOPMPPP
Lham with soy	PLOPUPPP
Lharissa  chicken	PPIPWPPP
Lhave  #w2	MPPPPPTP
Lheirloom  tomato	PPLPTPPP
Lhijiki  #exactg	PPPPPTMP
Lholy  basil	PPMPSPPP
Lhome the bacon	WMONPPPP
Lhomemade , with whole	PNMPVPPP
Lhoney  roasted	PLNPVPPP
Lhoneycomb  yoajung	TOPPMPPP
Lhoroyoi  peach	POUPLPPP
Lhot  chili	UMPPOPPP
Lhotdog with tomato	PNOPSPPP
Lhummus and carrot	PTPPMPPP
Liced or not	MPPPSPPP
Licing on the cake	UONPNPPP
Lidli  #02	OPPPNMVP
Lim on a	UPPPOLPP
Linstant , black	PPLPUPPP
Linstead of rice	OPMUOPPP
Linto  #02	NPPPTOOP
Linto  hot	LPVPOPPP
Lis  #exactg	MPPPPSPP
Lis  a	RPPPSLPP
Lis  scrambled	VLNPPPPP
Lits  apple	UNLPPPPP
Ljack  salt	POMPUPPP
Ljagariko  salad	PPXPHPPP
Ljambalaya with andouille	OMTPPPPP
Ljelly  energy	IPRPUPPP
Ljelly on a	OPPPUKPP
Ljeon  #01	OPPPPNTP
Ljerry  strawberry	PNNPTPPP
Ljuice  freshly	UPMPNPPP
Ljuice  pressed	SPOPOPPP
Ljuice , 100%	OPVPKPPP
Ljuice , canned	PPKPVPPP
Ljump  over	LPPPTPPP
Ljust  #w1	JPPPPPVP
Ljust  a	LPPPPTPP
Ljust  water	MRQPPPPP
Lkadhi  rice	PVPPJPPP
Lkale  slaw	POMPTPPP
Lkalguksu with clam	PLTPPPPP
Lketchup  rice	PPLPTPPP
Lkielbasa  sauerkraut	PSPPMPPP
Lkimchi  broth	PPLPTPPP
Lkimchi  tofu	PMMPUPPP
Lkingsmill  #0/001	NOPPUPOP
Lkopi  lowsugar	OPJPWPPP
Lkronenbourg  lager	PNOPTPPP
Lkueh  bangkit	MOOPTPPP
Lkueh  peanut	POSPNPPP
Lkun  red	NPTPNPPP
Llacroix  key	PPVPKPPP
Llager  #w0half	TPOPPNPP
Llatte  #unitshot	PPQPPRLP
Llatte  iced	OOUONPPP
Llatte  nonfat	OPUPMPPP
Llatte , small	NPPPPOUO
Llatte and a	UPPPPKPP
Llatte with nonfat	POUPMPPP
Llatte with oat	PNRPPPPP
Lleft  #w0a	OPOPPONU
Lleft  #w0three	VPOPPNNO
Lleftover  chicken	LUPPOPPP
Lleftover  rice	PNVPMPPP
Lleg  piece	LPPPSPSP
Lleg  roasted	PPUPLPPP
Llemak  ayam	PVPPKPPP
Llemon  lime	PNMPVPPP
Llemongrass  beef	PPJPVPPP
Lless  lowsugar	PPJPVPPP
Llevel  #02	QPOPWOKO
Llike  #03	IPPPPRSS
Llike  #04	IPPPPPWP
Llike  #w0half	NPPPPPMU
Llike  #w3	LOPPPSSP
Llike  #w4	KPPPPSRP
Llike  a	ZPPPPDRP
Llike  mashed	TLPPPPPP
Llike  pea	TNNPPPPP
Llime  rice	PPJPVPPP
Lllaollao  small	PPPPNPSP
Llog  a	KPPPPUPP
Llong  grain	NOOPUPPP
Llorraine  slice	PPPPLPUP
Llowsalt , cooked	OPLPVPPP
Llox  cream	PUOPLPPP
Llox  spread	JPPPVPPP
Llunch  chicken	OSOPOPPP
Lluwei  broccoli	POUPLPPP
Lm and ms	ONNPVPPP
Lmac and cheese	PLPPTPPP
Lmackerel  #w0half	OPLPPVOP
Lmackerel on toast	PUPPLPPP
Lmade  asize	SPPPPMPP
Lmagnum  double	PMNPUPPP
Lmango  pulp	LPPPUPPP
Lmarrickville  pork	TPMPOPPP
Lmartini  #02	UPPPOPLP
Lmasala  #01	PPPPPTMP
Lmasala  potato	PPLPTPPP
Lmate  cheese	PPVPJPPP
Lmayam with orange	PULPPPPP
Lmayonnaise  jacket	PLPPTPPP
Lmayonnaise and bacon	PMPPTPPP
Lmayonnaise on a	LPPPOUPP
Lmcmuffin  meal	NPPPRPPP
Lmeat  only	MPOPUPPP
Lmeatball  hot	OOLPUPPP
Lmeatball  marinara	PLPPTPPP
Lmedium  sugarfree	PNMUPPPP
Lmee  dry	OPWPJPPP
Lmein , with pork	PPJPVPPP
Lmelt on rye	POUPMPPP
Lmeringue  cream	PPUPKPPP
Lmian  soup	PPUPKPPP
Lmilk  #05	JPSPOPSP
Lmilk  #exactml	PPPPPKVO
Lmilk  #unitcup	PPPPPOUN
Lmilk  ice	PPKPUPPP
Lmilk  protein	KPPPVPPP
Lmilk  sugar	PTQPJPPP
Lmilk ( 2%	OPNPSPPP
Lmilk , reducedfat	PPWPJPPP
Lmilk , unsweetened	NPUPMPPP
Lmilk and a	MPPPPTPP
Lmince  #01	PPPPPQOP
Lmince and potato	PUPPKPPP
Lminced  pork	PPNPSPPP
Lmint  lime	PTQPLPPP
Lmint  mayonnaise	PPJPVPPP
Lminus the crust	LPPUPPPP
Lmiso  broth	PPMPSPPP
Lmix of peanut	PPTPLPPP
Lmoong  bean	POKPVPPP
Lmorning  tea	TLPPPPPP
Lmultigrain  atta	PNNPUPPP
Lmushroom  #exactg	PPPPPSIU
Lmustard  green	POLPUPPP
Lmy  bag	TPPPPPLP
Lmy  bowl	TOPPPNPP
Lmy  bread	UMOPPPPP
Lmy  cocoa	SPMPPPPP
Lmy  coffee	LUPPPPPP
Lmy  iced	NUNPPPPP
Lmy  mom	LPPPTPPP
Lmy  oyster	ULOPPPPP
Lmy  tea	FZPPPPPP
Lnando  #w0half	PPPPTOMP
Lnigiri  #02	PPPPPKUP
Lno  #01	RPPPWLLP
Lno  #02	RPPOUNLP
Lno  added	LPPRSPPP
Lno  bread	LPPUPPPP
Lno  butter	LOPTRPPP
Lno  drink	VPPLNPPP
Lno  fried	POOSPPPP
Lno  potato	UOPKPPPP
Lno  shell	LPPUPPPP
Lno  topping	JPPWOPPP
Lno . #01	QPPPTMOP
Lno _ 奶	NPOTOPPP
Lno _ 美乃滋	MPPSPPPP
Lno _ 要	TPOMPPPP
Lno _ 香	MPPTPPPP
Lnonfat ( nonfat	OPMPUPPP
Lnonfat ) milk	PLPPTPPP
Lnoodle  #unitbowl	PPPPPLTP
Lnoodle  clear	NPTPNPPP
Lnoodle  dry	LOWPOPPP
Lnoodle  fried	SPNPPPPP
Lnoodle  salad	PLNPVPPP
Lnoodle with egg	PUMPNPPP
Lnoodle with frozen	PTMPPPPP
Lnoodle with milk	PKUPPPPP
Lnot so fried	PLPPTPPP
Lnugget  #03	MPPPPPSP
Lo  unsweetened	OPLPVPPP
Loat  #exactg	UPPPPPKP
Loat  #unitcup	PPPPPNRP
Loat  milk	OVNOPPOP
Loat  soaked	VPLPOPPP
Loat and honey	PLPPTPPP
Loatmeal  cup	PPPPUOLP
Loatmeal madewith water	SPQPLPPP
Loatmeal with boiling	NOSPPPPP
Loatmeal with hot	PLUPOPPP
Loaxaca  cheese	PPJPVPPP
Lold  rice	PPLPTPPP
Lomelette  toast	PSPPMPPP
Lomelette , with cheese	PMNPUPPP
Lomelette with cheese	PTOPMPPP
Lomelette with mushroom	PTMPPPPP
Lone  energy	PPPPUPKP
Lonion  cream	PLPPTPPP
Lonly  #w0half	NPNPPRSO
Lonly  a	KPPPPUPP
Loolong  sugarfree	NPUONPPP
Lopened  aunitcan	SPPPPMPP
Lorange  sugar	PNMPVPPP
Lother  #w0half	SPPPSPMN
Lover  a	IPPPPXPP
Lover  quinoa	PTLPPPPP
Lover  rice	KTSNPPPP
Lover the whole	SPPPPPNP
Loyster  cracker	PMPPTPPP
Loyster  mushroom	PMPPTPPP
Lp  #unitcup	TPPPPLPP
Lpacked  a	NPPPPSPP
Lpadang  rendang	PNTPNPPP
Lpancake  #02	OPPPPMTP
Lpani  sweet	POSPNPPP
Lpapaya  lime	PTPPLPPP
Lpaper  thin	TOPPPMPP
Lpast  #02	SPPPPNPP
Lpasta , with tomato	PMOPUPPP
Lpaste  lavosh	OTOPNPPP
Lpastrami on rye	OMLPYPPP
Lpav with cream	PLUPOPPP
Lpeach  sparkling	PLPPUPPP
Lpeach  vibe	MPNPUPPP
Lpeach and cream	QSPPMPPP
Lpeach in juice	OOUPMPPP
Lpearl  iced	NPNTPPPP
Lpepper , red	PPLPTPPP
Lpepper with rice	PMTPPPPP
Lperfectly  ripe	TLPPOPPP
Lpesto  #exactg	PPPPPPKU
Lpickled  green	PPMPTPPP
Lpie with carrot	PTLPPPPP
Lpie with pea	PSMPPPPP
Lpig in blanket	MONPWPPP
Lpigeon  pea	ONMPVPPP
Lpilgrim  nduja	PNNPTPPP
Lpineapple  vodka	PMPPSPPP
Lpiping  hot	UMPPOPPP
Lpizza with cheese	PMOPTPPP
Lpizza with garlic	PUKPPPPP
Lpizza with mushroom	PMSPPPPP
Lpoh  egg	PNLPVPPP
Lpok  dry	PPVPJPPP
Lpork  cutlet	OPJPWPPP
Lpork  noodle	POUPLPPP
Lpork , battered	PPMPTPPP
Lpot  pork	PNUPMPPP
Lpot with sesame	PUMPOPPP
Lpotato  #01	TPPPPQKP
Lpotato  bean	PRPPNPPP
Lpotato  chip	PLOPUPPP
Lpotato  from	LPPPTPPP
Lpotato  gravy	POMPTPPP
Lpotato  only	KPPPUPPP
Lpotato with tomato	PMPPSPPP
Lpotato with tuna	PYKPMPPP
Lpotpy with a	UPPPPKPP
Lprepared  a	KPPPPUPP
Lpretzel , filled	MPPPTPPP
Lprotein  #exactg	VPPPSLLP
Lprotein  chicken	OPVPKPPP
Lpudding with mango	PTLPPPPP
Lpuffed  rice	PPKPUPPP
Lpumpkin  feta	PLQPTPPP
Lpumpkin  rice	PKOPVPPP
Lpupusa with curtido	LTPPPPPP
Lquartersugar  iced	PPTQLPPP
Lr - #01	OPPPULOP
Lramen with ajitama	PLTPPPPP
Lramyeon with egg	PTMPPPPP
Lratatouille of zucchini	PPTPLPPP
Lraw  weight	UPPPKPPP
Lready  to	LPPPVPPP
Lred  cabbage	PNNPSPPP
Lred / masoor	PMOPTPPP
Lrib  rice	PKOPVPPP
Lrice  #02	PPPPPVJP
Lrice  #05	LPPPOPVP
Lrice  #exactg	TPPPPMMS
Lrice  #unitbowl	PPPPPKYL
Lrice  #w0half	NPVPPLRN
Lrice  box	PPPPTPMP
Lrice  brown	NLWPPPPP
Lrice  cake	OLOPUPPP
Lrice  chicken	PQWPIPPP
Lrice  drumstick	PMVPMPPP
Lrice  egg	PRQPNPPP
Lrice  energy	PPOPOPLU
Lrice  long	PMSPPPPP
Lrice  milk	PMLPXPPP
Lrice  noodle	POIPYPPP
Lrice  omelette	PUPPKPPP
Lrice  paper	KPOPWPPP
Lrice  salad	PLPPTPPP
Lrice  sausage	PMLPXPPP
Lrice  skinless	KONXOPPP
Lrice  small	PPOPOMVO
Lrice  soup	PLSPRPPP
Lrice  sweet	ONUPNPPP
Lrice , cheese	PMOPUPPP
Lrice , cooked	PPTPMPPP
Lrice , long	MPNPVPPP
Lrice , steamed	PNTPNPPP
Lrice , with corn	PLPPTPPP
Lrice and pea	PMNPVPPP
Lrice with chicken	PMTPOPPP
Lrice with fried	PSNPOPPP
Lrice with ginger	PVKPOPPP
Lrice with white	PMUPNPPP
Lroasted , mixed	PMOPUPPP
Lrojak with youtiao	PLTPPPPP
Lroll  #w0half	PPPPPORP
Lroll  cabbage	PJOPWPPP
Lroll  mini	OPWPNPMP
Lroll  up	JPPPVPPP
Lroom  temperature	MPPPSPPP
Lroot  beer	POLPUPPP
Lrose  syrup	PPKPUPPP
Lroti  #02	OPPPPMTP
Lruffle  cheddar	PMOPTPPP
Lsabzi  dal	PRPPOPPP
Lsalad  #01	SPPPPSJP
Lsalad  frm	TONPOPPP
Lsalad , madewith creamy	PPLPTPPP
Lsalad , madewith italian	POKPVPPP
Lsalad , madewith light	POLPWPPP
Lsalad madewith mayonnaise	PPTPLPPP
Lsalad on a	LPPPUOPP
Lsalad with bacon	PPKPVPPP
Lsalad with cheese	PPKPUPPP
Lsalad with vinaigrette	OWLPMPPP
Lsalmon  avocado	PNNPUPPP
Lsalmon  cucumber	PKPPUPPP
Lsalmon  teriyaki	POMPTPPP
Lsalmon and vegetable	PVPPJPPP
Lsalsa  rioja	PMOPTPPP
Lsalt  #exactg	RPPPTOMO
Lsalted  yolk	OPMPTPPP
Lsamgyeopsal with lettuce	PSNPOPPP
Lsandwich  #03	MPPPOOUP
Lsandwich  crisp	OTOPOPPP
Lsandwich  grilled	NMVPPPPP
Lsandwich  meal	LPPPUPPP
Lsandwich  strawberry	PMVPNPPP
Lsandwich , on white	PPNPSPPP
Lsandwich , vanilla	OPUPLPPP
Lsandwich on wheat	OOLPWPPP
Lsardine on toast	PMOPUPPP
Lsauce  #unitslice	PPPPPSJS
Lsauce with seafood	PNNPTPPP
Lsausage  #02	OPPPNNVP
Lsausage  gravy	PNPPRPPP
Lsausage  pepper	PUOPMPPP
Lsavoured  a	LPPPPTPP
Lscampi and chip	PMPPSPPP
Lseat  #unitcup	UPPPPMNP
Lself  raising	MPPPTPPP
Lset  a	OPPPVLPP
Lset  meal	KPPPUPPP
Lset  small	PPPPPSMP
Lset with rice	PLUPPPPP
Lshandy , #w0half	UPPPPMOP
Lshandy of lager	PPTPLPPP
Lshaobing with egg	PTOPMPPP
Lshort and sweet	TOOPOPPP
Lshrimp  broccoli	PUOPLPPP
Lshrimp  wonton	POMPTPPP
Lsiakap  #w2	POPPUONP
Lside  up	LPPPTPPP
Lsince  sliced	UNNPPPPP
Lsingle  scoop	JPPPPPVP
Lsixinch with cheese	PKUPOPPP
Lsize of a	SPPPPMPP
Lsized  piece	MOPPPTPP
Lskinless , pre	NPPPRPPP
Lsliced  bread	VNPOMPPP
Lslow  cooked	RPLPRPPP
Lsmall  bowl	ONOPORSQ
Lsmall  plate	NPPPOOQU
Lsoda  sweet	NPUPMPPP
Lsoft  tofu	PPMPSPPP
Lsome  grape	MTOPPPPP
Lsorry  #02	KPPPPPUP
Lsoup  bread	PTPPLPPP
Lsoup  steamed	PTLPPPPP
Lsoup with ham	PMUPNPPP
Lsoup with mee	PRNPPPPP
Lsour  grape	WJOPPPPP
Lsour  pork	OPLPVPPP
Lsponge  jelly	PPSPMPPP
Lsteak , t	PMOPTPPP
Lsteamed or boiled	PPLPUPPP
Lstew with potato	PNUPNPPP
Lstirfry  kimchi	PPJPVPPP
Lstole  #02	KPPPPUPP
Lstole  #03	LPPPPUPP
Lstrawberry  jam	PPMPTPPP
Lstrawberry  lemon	PNLPVPPP
Lstrawberry  shortcake	PPNPTPPP
Lstrawberry and lime	PLPPUPPP
Lstuffing , baked	PPKPUPPP
Lsuan with youtiao	PTLPPPPP
Lsub  sixinch	PPOPMNVP
Lsubstitute , scrambled	PPMPTPPP
Lsubway  sixinch	PPPPUOMP
Lsuch  a	WPPPPIPP
Lsugarfree  iced	OPUNMPPP
Lsunny  side	LPPPUPOP
Lsuper  green	POLPVPPP
Lsurf and turf	MPPPTPPP
Lsushi  rice	PPLPUPPP
Lsweet  sour	OPMPTPPP
Lsweet and salt	PPMPTPPP
Lsweet and salty	OPLPVPPP
Lsweetened with sugar	PLNPVPPP
Lsyrup  soaked	TLPPPPPP
Lsyrup or honey	PLPPTPPP
Lt  #02	PPPPVLOP
Ltable  #03	VOPPPLPP
Ltaco  #02	OPPPNNUP
Ltaco  skillet	OOMPUPPP
Ltaco with consomme	OUMPPPPP
Ltake  #03	NPPPVPMP
Ltanghulu  strawberry	PNTPMPPP
Ltea  #02	SPOPRRJP
Ltea  #04	OPUPNPOP
Ltea  brewed	TPLPPPPP
Ltea  nonfat	MPVPNPPP
Ltea  sugarfree	OOVONPPP
Ltea  unsweetened	NPTPNPPP
Ltea with milk	NWLPOPPP
Lteddy  pack	PPPPMPTP
Ltelur  #w0half	PPPPVNMP
Ltelur  masin	OOMPTPPP
Ltexa  barbecue	NPKPXPPP
Lthat  #w1	UPPPPNMP
Lthat  a	SPPPPMPP
Lthick  white	PPJPVPPP
Lthin  crust	OOOOTPPP
Lthose  #w2	UPPPPNLP
Lto  #w2	MPPPPSPP
Ltoast  amul	NSPPOPPP
Ltoasted  white	OPLPUPPP
Ltoasted with butter	PTMPPPPP
Ltofu  rice	PTPPLPPP
Ltofu  stirfry	SSPPIPPP
Ltofu , dried	PPLPTPPP
Ltofu _ 花	MOPPTPPP
Ltokyo  lobster	PMNPUPPP
Ltomato  beef	PPNPSPPP
Ltomato  focaccia	PTOPLPPP
Ltomato  juice	POLPUPPP
Ltomato  mayonnaise	PPUPKPPP
Ltomato  salted	ONUPNPPP
Ltomato and egg	PLPPUPPP
Ltook  #w1	KPPPPPVP
Ltopped with mango	PTLPPPPP
Ltorta  de	TOOPMPPP
Ltortilla  #exactg	PPPPPTMP
Ltsukemen  regular	OPOPNPTP
Ltuna  rice	PSSPJPPP
Luh  a	JPPPPVPP
Lultra  zero	PPMPTPPP
Lum  a	MPPPPSPP
Lumaibo  corn	PMUPNPPP
Lupma with pea	PMSPPPPP
Luttapam  sambar	PTOPMPPP
Lvada  #02	MPPPPNVP
Lvegetable ( carrot	PPMPTPPP
Lvegetable , tomato	PNPPRPPP
Lvermicelli  rice	PPKPUPPP
Lvermicelli  salad	PLPPTPPP
Lwaffle  peanut	PVMPMPPP
Lwalker  salt	PPUPKPPP
Lwas  #02	LPPPPRSP
Lwas  #exactg	JPPPPURO
Lwas  aunitbit	TPPPPLPP
Lwas  aunitpiece	UPPPPLPP
Lwas  chicken	KUQPPPPP
Lwas  soup	KUPPPPPP
Lwas  toast	UKPPPPPP
Lwasabi  pea	PJPPVPPP
Lwater  chestnut	PPKPVPPP
Lwater  cracker	PMPPTPPP
Lwater  only	UOPPLPPP
Lwell  #w0half	MPPPPPTO
Lwendy  small	NPPPTPOP
Lwheat  #02	PPPPPLTP
Lwheat with all	LPUPOPPP
Lwhite , cooked	PPUPKPPP
Lwhopper  jr	MNOPVPPP
Lwild  rice	PLOPVPPP
Lwing and chip	PUPPLPPP
Lwing with hot	OLRPTPPP
Lwingstop  #03	NPPPMNVP
Lword  salad	TNPNPPPP
Lyakult  #05	JPPPXPOP
Lyerba  mate	MPPPSPPP
Lyogurt  #02	RPPPPUJP
Lyogurt  #exactg	PPPPPKVP
Lyogurt  banana	PVMPNPPP
Lyogurt  covered	LPPPUPPP
Lyogurt  kiwi	PULPOPPP
Lyogurt  mango	PKWPOPPP
Lytf  dry	PPVPJPPP
Lzero  lemon	POUPLPPP
Lzosui with egg	PLUPPPPP
L乌龙奶茶  #w2	PPTPNOOP
L叉烧饭  #w0half	PPUPPLOP
L唐扬げ定食  #w0half	PPUPPLPP
L排骨便当  rice	PKVPOPPP
L要  rice	MNPVPPPP
L酒酿  small	OPPPUOMP
L酸奶碗  greek	POUPLPPP
L里  noodle	UPLOPPPP
L食咗  item	KPPPPUPP
L黄焖鸡米饭  rice	OMUPOPPP
L양 _ 상추	PPLPTPPP
M#0.02  banana	MOPPPUPP
M#0.02  k	LOPPOOPW
M#0.02  star	XMPPNOPP
M#0/001/4  avocado	OOOPPVNO
M#0/003/4  full	OSTPOMNP
M#01  am	UPPPPNMP
M#01  apple	NPPPPVMP
M#01  banana	MPOPPUPP
M#01  chocolate	MPPPPTPP
M#01  donne	KPPPPMXP
M#01  from	NPPPPOSP
M#01  go	NPPPPUNP
M#01  hour	VPPPPPKP
M#01  hr	VPPPPNMP
M#01  kaki	KPPPPUPP
M#01  nest	PPPPPLTP
M#01  olive	PPPPPLTP
M#01  oyster	UPPPPKPP
M#01  pm	XPPPPJNP
M#01  roll	PPPPPFXR
M#01  roti	PPPPPULP
M#01  samosa	PPPPPTLP
M#01  st	[PPPPEPP
M#01  topping	MPPPPUOP
M#01  tortilla	PPPPPTLP
M#01 / #02	LPPPPUPP
M#01 ^ ^	QPPPPMRQ
M#01 in the morning	UPPPPNLP
M#01size ^ ^	OPPPONTP
M#02  #0.003	MPPPPPTP
M#02  after	KPPPPUPP
M#02  apricot	PPPPPSMP
M#02  at	PPPPPNSP
M#02  banana	WPPPPJPP
M#02  boiled	MPPPPUNP
M#02  butter	PPPPPTLP
M#02  chapati	PPPPPWJP
M#02  cheese	OXPPPJPP
M#02  chutney	PPPPPMSP
M#02  crab	PPPPPUKP
M#02  day	XPPPPLMP
M#02  egg	KXOPOSMP
M#02  energy	UPPPPLPP
M#02  euro	WPPPPLMP
M#02  for	XPPPOMLP
M#02  fried	OPPPPULP
M#02  good	JPPPPVPP
M#02  gyul	KPPPPUPP
M#02  hr	UPPPONNP
M#02  hrs	XPPPOKOP
M#02  ingredient	PWPPPIPP
M#02  k	QPPPPKPT
M#02  kueh	PPPPPULP
M#02  latte	UPPPPKPP
M#02  mile	UPPPPNNP
M#02  min	XSPPNJMP
M#02  minute	QPPPVOKP
M#02  nd	ZPPPPHOP
M#02  o	VPPPOLOP
M#02  orange	PPPPPMTP
M#02  parle	MPPPPTPP
M#02  party	RPPPPSKP
M#02  pm	[PPPOLKP
M#02  point	UPPPPKPP
M#02  rasher	OPPPPKWP
M#02  rd	UPPPPLPP
M#02  roll	PPPPPJWP
M#02  roti	OPPPOYJP
M#02  rotli	OPPPOWLP
M#02  sausage	NPPPPVLP
M#02  set	ROPPPMOT
M#02  spicy	OPPPWRHP
M#02  star	UPPPPNMP
M#02  sweet	PPPPOLUP
M#02  th	VPPPPKOP
M#02  toast	QPPPPRNP
M#02  tuna	LPPPPTPP
M#02  ula	LPPPPRSP
M#02  walnut	PPPPPULP
M#02  week	TPPPPLPP
M#02  white	KPPPPVPP
M#02 - #04	TPPPPPLP
M#02 ^ ^	POOPOMTR
M#02 of his	LPPPPTPP
M#02 of them	MPPPPPSP
M#02size ^ ^	OPOPNNVP
M#03  #03	LTPPPNSP
M#03  am	VOPPPNOP
M#03  britannia	MPPPPTPP
M#03  cherry	MOPPPTPP
M#03  dpo	VPPPPNLP
M#03  egg	SOPPRKQP
M#03  gyoza	LPPPPWNP
M#03  hour	KWPPPNPP
M#03  hrs	VPPPPOKP
M#03  k	VPPPPMNP
M#03  min	WPPPPLNP
M#03  pm	VOPPPMNP
M#03  popcorn	TPPPPMPP
M#03  ritz	MPPPPTPP
M#03  shrimp	MPPPPVNP
M#03  soaked	MPPPOTPP
M#03  th	TRPPPJPP
M#03  week	ROPPPOPP
M#03 : #03	UOPPONOP
M#03 : #04	WOPPPLOP
M#03 _ 寸	MPPPPOUP
M#03 of his	LOPPPUPP
M#04  almond	NNPPPUPP
M#04  bean	MVPPPMPP
M#04  buck	UOPPOOOP
M#04  cha	KSPPTOOP
M#04  cm	IPPPOPXP
M#04  crayfish	LOPPPTPP
M#04  day	NQPPTNOP
M#04  degree	UNPPPNPP
M#04  grain	LVPPQNPP
M#04  h	WOPPPLNP
M#04  hour	NTOPOOPP
M#04  ish	LOPPORTP
M#04  min	YOPPNNNP
M#04  pistachio	MOPPPTPP
M#04  sugar	MPVPNPOP
M#04  tea	LWPPPMPP
M#04  week	TOPPPNPP
M#04 : #04	TOPPOOOP
M#05  degree	JTTPOPOP
M#05  ish	KOPPPPPV
M#05  rice	NPPPNPUP
M#05  sec	TOPPOOOO
M#05  yen	XPOPMOOO
M#05 _ キロ	MPPPPPPT
M#05 _ 千焦	KPPPPPPU
M#exactg  cheddar	OPPPPQPP
M#exactg  chia	PPPPPSMP
M#exactg  chicken	OPPPOVLP
M#exactg  cooked	NPPPPIWR
M#exactg  down	VPPPPLNP
M#exactg  dry	MPPPOKYP
M#exactg  each	NPPPPNWM
M#exactg  fibre	UPPPPNMP
M#exactg  hummus	PPPPPTLP
M#exactg  milk	PPPPOKWP
M#exactg  oat	PPPPPXIP
M#exactg  potato	OPPPPULP
M#exactg  proat	TPPPPLPP
M#exactg  protein	[PPPUHHP
M#exactg  raw	NPPPPMVO
M#exactg  rice	PPPPPWJP
M#exactg  salad	PPPPPMSP
M#exactg  serving	LPPPPUPP
M#exactg  sugar	YPPPRILP
M#exactg  without	PPPPPLUP
M#exactg ^ ^	OOOPPKQV
M#exactkg  thi	TPPPPLPP
M#exactml  milk	PPOPPTMP
M#exactml ^ ^	LPPPOOXO
M#exactoz ^ ^	OPPPPOUO
M#unitbite ^ ^	WPPPPNLO
M#unitbowl  blanched	PPPPPLTP
M#unitbowl  rice	PPPPPWJP
M#unitbowl ^ ^	PPPPPOMU
M#unitcup  #04	UPPPPNMP
M#unitcup  rice	POPPPWKP
M#unitcup  sea	PXPPPIPP
M#unitfinger  combo	PPPPUPLP
M#unititem  corn	PPPPPWIP
M#unititem  egg	PPPPPSMP
M#unititem ^ ^	MPPPPPWM
M#unititem _ 人	VPPPPPJP
M#unitpiece  salmon	POPPPULP
M#unitpiece ^ ^	RPOPONMT
M#unitpot ^ ^	SPPPPOLR
M#unitscoop ^ ^	PPPPPPTM
M#unitserving ^ ^	NPPPPPUM
M#unitshot  extra	PPTPPPLP
M#unitshot  iced	PTSPPLMP
M#unitside ^ ^	NPPPPWMO
M#unitslice  rice	PPPPPJVP
M#unitslice  sourdough	PPPPPTLP
M#unitslice ^ ^	OPPPPNSR
M#unittablespoon ^ ^	OPPPPLWO
M#unitteaspoon ^ ^	OPPPPLWO
M#unittin of bean	PPPPPTMP
M#w0half  avocado	NPNPOZMO
M#w0half  banana	OPNPOYMO
M#w0half  coffee	VPPPPLOP
M#w0half  egg	OPMPPVOP
M#w0half  for	TPPPPNPO
M#w0half  hour	UPPPPKPP
M#w0half  lager	UPPPPMOP
M#w0half  later	VPPPPPKP
M#w0half  lemonade	VPOPPLPP
M#w0half  masak	PPPPVNMP
M#w0half  milk	VPOPPLPP
M#w0half  naan	OPOPPUMP
M#w0half  noodle	WPPPPKOP
M#w0half  price	VPOPPOLP
M#w0half  rice	MPZPOQJO
M#w0half  strength	OSTPPMMP
M#w0half  time	UPPPPMOP
M#w0half ^ ^	OOOPPNTQ
M#w0quarter  past	SPPPPMPP
M#w0shared ^ ^	PPPPOPLW
M#w0three of it	NPPPPPSO
M#w1  at	KPPPPPUP
M#w1  crust	OPPPUNOP
M#w1  energy	NPPPSMRP
M#w1  steamed	MPPPPUOP
M#w1 _ 分	OPWPONMP
M#w1 of the little	UPPPONNP
M#w2  at	NOPPOPTP
M#w2  cheese	PWPPPJPP
M#w2  colour	PWPPPJPP
M#w2  crisp	MOPPPTPP
M#w2  egg	MTNPOTOP
M#w2  energy	NOPPPLPW
M#w2  fresh	OWPPPJPP
M#w2  god	PTPPPLPP
M#w2  milk	PYPPOJOP
M#w2  more	PPPPPMUP
M#w2  pea	XPPPPHPP
M#w2  pillowy	ONPPPTPP
M#w2  rassa	POPPUONP
M#w2  season	PTPPSJOP
M#w2 , no	UPPPPOMP
M#w2 ^ ^	QOOPNNUQ
M#w2 _ 分	OOVPMNPP
M#w2 _ 分之	NPPPPNUP
M#w2size  #w1	OPPPPOTP
M#w3  #w4	YOPPNMNP
M#w3  saltine	LOPPPVOP
M#w3  treasure	NVPPPLPP
M#w3  vegetable	OTPPQLPP
M#w5  grand	NMPPPUPP
M#w5  layer	NTPPPNPP
M196  double	PLNSSPPP
M2%  #exactg	PPKPUPPP
M5  star	VKOPPPPP
M50%  ice	OOTPNPPP
M50%  off	TMPPOPPP
Ma  after	LPPPPPTP
Ma  alien	KPPPUPPP
Ma  babybel	LPPPPTPP
Ma  bagel	MPPPPSPP
Ma  banana	LPPPOVPP
Ma  boiled	LPPPOVOP
Ma  cappuccino	JPPPPWOP
Ma  chocolate	TPPPPMPP
Ma  clementine	JPPPPVPP
Ma  cold	VPPPPKPP
Ma  cortado	MPPPPSPP
Ma  crisp	LPPPPUPP
Ma  day	TPPPPLPP
Ma  decadent	JPPPPVPP
Ma  deep	KPPPPUPP
Ma  digestive	LPPPPUOP
Ma  egg	LPPPOVPP
Ma  episode	UPPPPLPP
Ma  everything	KPPPVPPP
Ma  fluffy	KPPPPUPP
Ma  frappuccino	TPPPPLPP
Ma  free	KPPPPUPP
Ma  fried	NPPPPSPP
Ma  friend	VPPPOLOP
Ma  grain	VPPPPJPP
Ma  hearty	KPPPPUPP
Ma  hour	VPPPPKPP
Ma  juicy	LPPPPTPP
Ma  kaiser	NPPPMUPP
Ma  kitkat	LPPPPTPP
Ma  la	OPPPTMPP
Ma  light	VPPPPJPP
Ma  lindor	MPPPPSOP
Ma  lot	RPPPPJSP
Ma  macchiato	LPPPPTPP
Ma  margarita	LPPPPUPP
Ma  nature	KPPPPUPP
Ma  normal	LPPPPPTP
Ma  orange	JPPPPWOP
Ma  palm	KPPPPUPP
Ma  panini	UPPPPKPP
Ma  peperami	NPPPPSPP
Ma  pita	LPPPPTPP
Ma  podcast	VPPPPKPP
Ma  quesadilla	TPPPPLPP
Ma  quick	UPPPPKPP
Ma  raspberry	UPPPPKPP
Ma  real	UPPPOLPP
Ma  recruiter	SPPPPMPP
Ma  red	TPPPPLPP
Ma  redbull	MPPPPSPP
Ma  roll	NPPPSOPP
Ma  samosa	KPPPPVPP
Ma  satsuma	MPPPPTPP
Ma  scone	LPPPPTPP
Ma  second	JPPPPRTP
Ma  simple	SPPPPMPP
Ma  single	HPPPPYPP
Ma  sliced	KPPPPUPP
Ma  smallish	KPPPPNWP
Ma  smoked	UPPPPKPP
Ma  snack	UPPPPLPP
Ma  spinach	MPPPPTPP
Ma  stroopwafel	LPPPPTPP
Ma  ting	MPPPPTPP
Ma  tomato	SPPPPMPP
Ma  total	TPPPPMOP
Ma  towering	KPPPPVPP
Ma  trifle	ZPPPPFPP
Ma  turkey	VPPPPJPP
Ma  walk	TPPPPLPP
Ma  warm	IPPPPWPP
Ma  yogurt	IPPPOXPP
Ma ^ ^	MPPPROSP
Mabacus  seed	KSPPRPPP
Madded  butter	MOOPUPPP
Madded  fat	IPPTSPPP
Madded ^ ^	TPPPMPPP
Mafternoon  tea	TKPPQPPP
Mair  asam	OUPPLPPP
Mair  popped	MQTPPPPP
Mair  suam	MSPPPPPP
Mall  butter	JSTPPPPP
Mall the trimming	LPWPMPPP
Maloe  vera	PTLPPPPP
Mamericano ^ ^	NTOPOPPP
Mamul  butter	MTPPOPPP
Manchovy ^ ^	NOPTPPPP
Mangel  food	KUPPPPPP
Manimal  style	MQUPNPPP
Mapple  watch	TMPPPPPP
Mapple , sliced	NSPPPPPP
Mapple ^ ^	OTMPPPPP
Mapple of my	UNNPPPPP
Marroz  con	PTPPMPPP
Masize  #w1	SPOPPJTP
Masize  baked	OPPPPSPP
Masize  peanut	NPPPPTOP
Masize  treat	TPPPPMOP
Mat  room	JPVPPPPP
Maunitbit of a	UPPPPLOP
Maunitcan of worm	SPPPPMPP
Maunitladle of tomato	NPPPOTOP
Maunitpiece ^ ^	NPPPPPSP
Maunitpiece of cake	XPPPPHPP
Maunitpinch of salt	VPPPPJPP
Maunitplate ^ ^	OPPPPPKV
Maunitside ^ ^	SPPPPPNN
Maunitside of broccoli	VPPPPJPP
Maunitslice of cheese	PPPPPRNP
Maunitslice of heaven	VPPPPJPP
Maunitspoon ^ ^	WOPPPLOP
Mavocado  bagel	PKPPUPPP
Mavocado  rice	PKPPTPPP
Mavocado  salad	PIPPWPPP
Mavocado ^ ^	ORTOLPPP
Mayam  percik	PVMPMPPP
Mb  #02	WNOPLPPP
Mback  from	UPOPMPPP
Mbacon  egg	VKOPPPPP
Mbacon  lettuce	OOTPNPPP
Mbacon and cheese	POLPUPPP
Mbagel ^ ^	QNMPTPPP
Mbagged  salad	LWPPNPPP
Mbaked  #04	SMPPPPPP
Mbaked  apple	LTPPPPPP
Mbaked  egg	KTOPSPPP
Mbaked  sweet	LVNPOPPP
Mbaked ^ ^	UOMPOPPP
Mbakery ^ ^	TOLPRPPP
Mbakewell  tart	POUPLPPP
Mbalsamic  vinegar	PLPPUPPP
Mbanana  #exactg	NTQPMPPP
Mbanana  after	NUMPPPPP
Mbanana  americano	PULPOPPP
Mbanana  honey	PSNPNPPP
Mbanana  leaf	VMNPPPPP
Mbanana  sandwich	PMPPSPPP
Mbanana  smoothy	PNNPTPPP
Mbanana  toast	PLOPUPPP
Mbanana ^ ^	QUNPLPPP
Mbanana and #02	PKUPPPPP
Mbangkit ^ ^	MOOPTPPP
Mbar ^ ^	PPPPVPJP
Mbara with chana	PNSPOPPP
Mbarista ^ ^	LPTPPPPP
Mbase  freekeh	UPNPMPPP
Mbasil  cooked	VJPPPPPP
Mbasil ^ ^	ORTPLPPP
Mbatata  vada	PLTPPPPP
Mbatch  cooked	VNOPLPPP
Mbattered , restaurant	PPMPTPPP
Mbattered ^ ^	NPYPJPPP
Mbean  #unitslice	PLTPPPPP
Mbean  counter	UKPPPPPP
Mbean  curry	PLTPPPPP
Mbean , cheese	POLPTPPP
Mbean ^ ^	SPMOQPPP
Mbechamel ^ ^	POUPLPPP
Mbed ^ ^	WOOPNONP
Mbeef  patty	PORPPPPP
Mbeef  vermicelli	PVLPNPPP
Mbeef  虾滑	PPUPKPPP
Mbeef , and vegetable	PPLPTPPP
Mbeef with my	VJPPPPPP
Mbegedil ^ ^	PTNPNPPP
Mberry and granola	PORPPPPP
Mbfast  egg	SMPPPPPP
Mbig  apple	UPNPPONP
Mbig  bowl	KOOPNTTR
Mbig  cheese	WOPPPKOP
Mbig  fish	UNPPPMPP
Mbig  plate	LPPPPPUP
Mbiscuit  brew	POMPUPPP
Mbiscuit ^ ^	UMMOSPPP
Mblack  cherry	PMVPMPPP
Mblack  sesame	OLUPPPPP
Mblack ^ ^	OPSPOPPP
Mblanched ^ ^	OPUPLPPP
Mblended  from	WPOPJPPP
Mblood  sugar	TLPPPPPP
Mboiled  #exactg	OMUPOPPP
Mboiled  rice	PRNPPPPP
Mboiled a 菜	OTNPOPPP
Mbone in chicken	LUPPPPPP
Mboston  cream	PNUPMPPP
Mbowl of rice	NPOPNWOO
Mbraised  duck	PLUPPPPP
Mbraised  egg	PSMPPPPP
Mbraised  peanut	NUNPOPPP
Mbread  boat	MMVPPPPP
Mbread  for	OTMPOPPP
Mbread  roll	NXNPLPPP
Mbread  street	UOMPOPPP
Mbread and a	PJVPPPPP
Mbread and butter	UNOPOPPP
Mbreakfast  energy	RNPPPPPP
Mbreakfast  muffin	HVPPRPPP
Mbreakfast and a	LPPPTPPP
Mbrewed  from	UPOPLPPP
Mbrickfield ^ ^	UPPPLPPP
Mbrine ^ ^	NPNPTPPP
Mbrioch ^ ^	PLQPSPPP
Mbroccoli  carrot	PSOPNPPP
Mbroccoli  stirfry	PKPPUPPP
Mbroken  into	LOVPOPPP
Mbrowny  point	ULPPPPPP
Mbrowny ^ ^	OPLPUPPP
Mbuckwheat  noodle	OMVPOPPP
Mbuffet ^ ^	NPPPSPPP
Mbulgogi ^ ^	PLUPOPPP
Mbun ^ ^	OKTOTPPP
Mbun in the oven	ULPPOPPP
Mbun with sweet	MPOUOPPP
Mburdock ^ ^	OPSPNPPP
Mbutter  baguette	PMPPSPPP
Mbutter  by	TLOPPPPP
Mbutter and milk	PNTPOPPP
Mbutter or margarine	PMOPUPPP
Mbuttered  popcorn	PNUPMPPP
Mbuttered  toast	NVOPNPPP
Mbuttered ^ ^	MYKPOPPP
Mbuttermilk ^ ^	MURPLPPP
Mby  melissa	LPPPTPPP
Mcab ^ ^	VMMPOPPP
Mcabbage  no	PUNPMPPP
Mcake ^ ^	SMNOTPPP
Mcan ^ ^	RPPPKPTP
Mcanned  peach	PWLPNPPP
Mcanned or bottled	PPKPVPPP
Mcaramel  custard	NWMPNPPP
Mcarrot  stick	KXPPMPPP
Mcarrot and stick	WJOPPPPP
Mcarrot or green	PPMPTPPP
Mcashew ^ ^	NSMPSPPP
Mcereal  bowl	VJPPPPPP
Mcha  chaan	WOLPNPPP
Mchaa ^ ^	PVLPNPPP
Mchai  poh	PPTPMPPP
Mcham  iced	PSMPPPPP
Mchawanmushi ^ ^	PUMPNPPP
Mcheese  stick	PUMPNPPP
Mcheese  tea	PLPPTPPP
Mcheese and a	PWMPMPPP
Mcheese and bacon	PJUPPPPP
Mcheese and tomato	PRRPMPPP
Mcheesy  romcom	VJPPPPPP
Mchef  kiss	UONPNPPP
Mcherry  lane	QOPPPPPP
Mcherry on top	WKOPPPPP
Mchicken  bacon	PPSPMPPP
Mchicken  curry	OVLPOPPP
Mchicken  noodle	PJUPQPPP
Mchicken  pasta	MTNPQPPP
Mchicken  rice	RLSPOPPP
Mchicken  roti	PXNPKPPP
Mchicken  salt	PMUPMPPP
Mchicken  shop	TPLPPPPP
Mchicken  tender	PTLPPPPP
Mchicken , and vegetable	PNMPVPPP
Mchicken ^ ^	QLTROPPP
Mchicken and egg	TKRPOPPP
Mchickpea  stew	PLPPTPPP
Mchili  paste	PLTPPPPP
Mchili  pepper	UNOPOPPP
Mchinese  tea	OUNPNPPP
Mchip  at	PTPPMPPP
Mchocolate  #w1	POSPNPPP
Mchocolate  coated	PNMPUPPP
Mchocolate  dip	PSNPOPPP
Mchocolate  icing	PMOPUPPP
Mchoi  sum	NUNPOPPP
Mchojang ^ ^	LNWPPPPP
Mchopped ^ ^	NPUPNPPP
Mchunk ^ ^	OPPPUPLP
Mchunky  guacamole	TLPPPPPP
Mcinnamon  roll	SLMPSPPP
Mcinnamon  sugar	PPUPLPPP
Mcinnamon ^ ^	PXLPMPPP
Mcitrus  fruit	OPLPVPPP
Mcleaned ^ ^	MPUPNPPP
Mclear  broth	NPTPNPPP
Mclotted  cream	PVPPKPPP
Mcoated , skinless	OPMPTPPP
Mcoated ^ ^	LPMPWPPP
Mcoating  eaten	NPMPUPPP
Mcocktail  sauce	ORPPNPPP
Mcocoa  butter	WLNPPPPP
Mcoconut  chutney	PSNPOPPP
Mcoconut  milk	QKUPQPPP
Mcoconut ^ ^	PQSPMPPP
Mcoffee  #w0half	NPSPPPPP
Mcoffee  cart	ULOPPPPP
Mcoke ^ ^	PKPPVPPP
Mcola ^ ^	PMUPNPPP
Mcold  brew	PVNPLPPP
Mcold _ 海带丝	NUNPOPPP
Mcombo ^ ^	KOPPVPPP
Mcone  at	LSNPRPPP
Mconference  pear	KUPPPPPP
Mconsomme ^ ^	OTNPPPPP
Mcook in sauce	MPNPUPPP
Mcooked  #exactg	LOWPNPPP
Mcooked  pork	NSOPQPPP
Mcooked  sausage	VJPPPPPP
Mcooked  white	MSPPPPPP
Mcooked , fat	PPNPSPPP
Mcooked , with oil	OPMPTPPP
Mcooked in #exactg	TPMPOPPP
Mcooking  spray	OOMPWOPP
Mcooky  cutter	ULPPPPPP
Mcooky ^ ^	TPONPPPP
Mcool  bean	VLOPOPPP
Mcorn  chowder	OTNPPPPP
Mcorn  cup	PXNPJPPP
Mcorn on the cob	PULPPPPP
Mcosta  medium	UKPPPPPP
Mcotton  candy	SKOPSPPP
Mcountry  bread	NTOPPPPP
Mcrazy  feta	LRUPNPPP
Mcream  sauce	PMNPUPPP
Mcream of the crop	WLNPOPPP
Mcream of wheat	KUPPPPPP
Mcream or white	PKOPWPPP
Mcreaming  soda	LOVPOPPP
Mcreamy  dressing	OPKPVPPP
Mcrinkle  fry	OWNPMPPP
Mcrisp ^ ^	MQPPTPOP
Mcrispy  skin	LUPPPPPP
Mcroissant ^ ^	MOPPUPPP
Mcrumbled ^ ^	NOVPMPPP
Mcrushed  peanut	ONTPOPPP
Mcrusty  roll	LWMPPPPP
Mcubed ^ ^	OPUPLPPP
Mcucumber  bagel	PNPPRPPP
Mcup ^ ^	PPPPRPNQ
Mcup of tea	UPPPPKPP
Mcupcake so i	KUPPPPPP
Mcurd ^ ^	NUPPNPPP
Mcured in lime	UPNPNPPP
Mcurry  sauce	OTRPKPPP
Mcurry ^ ^	PNMPVPPP
Mcut  into	LPVPNPPP
Mcutlet  egg	PPLPUPPP
Mdal ^ ^	MVOPNPPP
Mdarjeeling ^ ^	LVOPOPPP
Mdark  green	OLMPYPPP
Mdashi ^ ^	LOUPPPPP
Mdate  night	WKPPOPPP
Mdate  scone	KUPPPPPP
Mdate  was	UKPPPPPP
Mday  old	IPXPPPPP
Mde  milanesa	VPPPKPPP
Mdemi  glace	PKUPPPPP
Mdiced ^ ^	OPTPNPPP
Mdidnt  touch	WNMPOPPP
Mdiet  frozen	OPMPTPPP
Mdiet  snapple	OUOPNPPP
Mdiluted with water	VPPPKPPP
Mdinner  roll	MYNPMPPP
Mdinner ^ ^	UPOPNPPP
Mdip ^ ^	QMNPTPPP
Mdogfish  head	LTPPPPPP
Mdouble  lemon	OMOPUPPP
Mdouble  ristretto	NQTPMPPP
Mdouble  shot	NRTPLPPP
Mdr  rice	TLPPPPPP
Mdrained ^ ^	MOUPOPPP
Mdrawn  butter	KVPPPPPP
Mdressing ^ ^	NOPOUPPP
Mdried  frozen	PPLPTPPP
Mdried ^ ^	OOUPMPPP
Mdrink ^ ^	MPPPSPPP
Mdry  jan	VLNPPPPP
Mdry  mee	POTPMPPP
Mdry  mix	NPKPWPPP
Mdry  moong	PSMPPPPP
Mdry  toast	IXPPPPPP
Mdry  weight	KPVPOPPP
Mdry  zero	OPLPUPPP
Mdry ^ ^	SOSPLPPP
Mdurian ^ ^	PKOPWPPP
Meel on rice	MPVPNPPP
Megg  at	SULPMPPP
Megg  avocado	PVOPKPPP
Megg  bagel	PMPPSPPP
Megg  burger	PMOPUPPP
Megg  toast	OKNPXPPP
Megg , homemade	RLNPUPPP
Megg and avocado	PUKPPPPP
Megg and chip	PUOPLPPP
Megg and milk	QMTPMPPP
Megg in #unitbasket	WNLPPPPP
Megg in it	SPMMSPPP
Megg on my	ULPPPPPP
Melevense  energy	TLPPPPPP
Menergy  #exactg	NOPPPOPV
Menergy  browny	PPPPUPLP
Menergy  burned	WPPPPNQK
Menergy  for	OOPPPMPU
Menergy  ready	OPPPPUPM
Menergy  sandwich	OPPPPTPM
Menergy  worth	OPPPPVPL
Menergy ^ ^	OOOONOTT
Mespresso  by	TNNPPPPP
Meverything  seasoning	IURPPPPP
Mextra  a	RROPOPPP
Mextra  beansprout	TOMPPPPP
Mextra  egg	YJNPOPPP
Mextra  firm	IURPPPPP
Mextra  gum	JVPPPPPP
Mextra  hot	IPVPQPPP
Mextra  sambal	UOMPPPPP
Mextra  vegetable	JPPPVPPP
Mfairlife  milk	PTOPNPPP
Mfarmer  cheese	MOUPOPPP
Mfat  added	NPORSPPP
Mfat ^ ^	NNMRVPPP
Mfen  tang	OPNPSPPP
Mfeta  #exactg	PVMPMPPP
Mfeta  salad	PKPPVPPP
Mfever  tree	JSSPPPPP
Mfiber  #w1	KUPPPPPP
Mficelle ^ ^	MOPPTPPP
Mfilled  crepe	LPPPTPPP
Mfilled ^ ^	KPPPVPPP
Mfilled with vegetable	JPOPVPPP
Mfinger  sandwich	POTPNPPP
Mfish  curry	OUNPNPPP
Mfish  rice	PNNPUPPP
Mfish ^ ^	PMOPTPPP
Mfishcake  cabbage	PVOPKPPP
Mfishcake  soup	PULPPPPP
Mflaked  almond	PVMPMPPP
Mflat  noodle	KPWPOPPP
Mflavored  whole	KPOPVPPP
Mflavored ^ ^	YPJPMPPP
Mflour  tortilla	PNSPPPPP
Mfor  dinner	VPPPLPPP
Mfortune  cooky	KWOPPPPP
Mfrappuccino ^ ^	PMPPTPPP
Mfree  browny	TLPPPPPP
Mfree  cappuccino	SNPPPPPP
Mfrench  loaf	MVNPOPPP
Mfrench  onion	PVOPLPPP
Mfrench  vanilla	KRSPPPPP
Mfresh  #exactg	NPVPMPPP
Mfresh  fig	KUPPPPPP
Mfresh  from	UONPNPPP
Mfresh  gazpacho	TLPPPPPP
Mfresh  meat	UKPPPPPP
Mfresh  milk	OKSPSPPP
Mfresh  squeezed	VQKPNPPP
Mfresh ^ ^	PPKPUPPP
Mfridge  cig	JVPPPPPP
Mfried  burrito	KPVPOPPP
Mfried  cauliflower	OMNPVPPP
Mfried  chicken	SMMPUPPP
Mfried  egg	OWPPKOPP
Mfried  fish	PTMRMPPP
Mfried  onion	PLUPOPPP
Mfried  rice	NLRQUPPP
Mfried ^ ^	XPLPMPPP
Mfrom  dried	LPNPVPPP
Mfrom  dry	MPMPVPPP
Mfrom  frozen	KPWPNPPP
Mfrom  mix	LPPPTPPP
Mfrom  puerto	KPPPUPPP
Mfrom  restaurant	KPVPOPPP
Mfrom  whole	LPOPUPPP
Mfrosted ^ ^	MPNPUPPP
Mfrothy  cappuccino	TLPPPPPP
Mfrozen  #w1	XOKPNPPP
Mfrozen  banana	OIZPOPPP
Mfrozen  coffee	PNOPTPPP
Mfrozen  meal	ITLPWPPP
Mfrozen  vegetable	OVMPNPPP
Mfruit or nut	POOPRPPP
Mfry and coleslaw	PUMPOPPP
Mfull of bean	TMPPOPPP
Mgalbi ^ ^	SRLPOPPP
Mganach ^ ^	OPMPTPPP
Mgao ^ ^	KPOPVPPP
Mgarden  vegetable	NVPPLPPP
Mgarlic  bread	UUMNLPPP
Mgarlic  sauce	OJSPSPPP
Mgelatin  dessert	PMOPTPPP
Mgelato ^ ^	NMRPSPPP
Mgeotjeori ^ ^	NTOPNPPP
Mgiant  couscous	PUPPPLPP
Mgim ^ ^	PTNPNPPP
Mginger  beer	PITPSPPP
Mginger  from	WMMPPPPP
Mginger  syrup	PUKPPPPP
Mginger  tea	HWOPSPPP
Mglass of red	OWPPPJPP
Mglass of white	PYPPPGPP
Mglenfiddich  #03	JVPPPPPP
Mglutinous  rice	PLTPPPPP
Mgnocchi ^ ^	PLPPTPPP
Mgo  go	LPPPTPPP
Mgochujang ^ ^	PMUPNPPP
Mgolden  bubble	KPRSQPPP
Mgomen ^ ^	NVPPMPPP
Mgrande ^ ^	OPNPNOWO
Mgranola ^ ^	PSMQOPPP
Mgranola and berry	PLSPQPPP
Mgranule ^ ^	OPNPTPPP
Mgrated  cheese	NUNPOPPP
Mgrated ^ ^	OOTPNPPP
Mgravy ^ ^	OPMQSPPP
Mgravy and a	PMTPOPPP
Mgreek  salad	OXOPJPPP
Mgreen  apple	MUOPPPPP
Mgreen  bean	PVMPMPPP
Mgreen  salad	PULPNPPP
Mgreen  vegetable	PMPPSPPP
Mgreen ^ ^	OUPPMPPP
Mgrilled  mackerel	PSMPPPPP
Mgrilled  shrimp	LUOPPPPP
Mgs  #04	HXPPPPPP
Mgujju  thali	LTPPPPPP
Mgula  melaka	PLVPOPPP
Mhalf  baked	VKNPQPPP
Mhalf ^ ^	PONPSPPP
Mhalfsugar ^ ^	NPSPPPPP
Mhalloumi  salad	PLPPUPPP
Mhangover  cure	TPOPMPPP
Mhannah ^ ^	UMNPPPPP
Mharissa  chicken	OMVPOPPP
Mharmless  harvest	MTPPPPPP
Mherb  flecked	SMPPPPPP
Mhigh  fiber	MOPPUPPP
Mhijiki  salad	PUOPMPPP
Mhl  milk	NTOPPPPP
Mhoisin ^ ^	PTPPLPPP
Mhold the cone	KSPPRPPP
Mhollandaise ^ ^	MPUPOPPP
Mholy  basil	KPUPPPPP
Mhomemade  gingerbread	KUPPPPPP
Mhomemade  lentil	KUPPPPPP
Mhomemade ^ ^	NOLPXPPP
Mhoney  toast	PMPPSPPP
Mhong  kong	LVPPOPPP
Mhot  bar	WNMPNPPP
Mhot  lemon	NWOPLPPP
Mhot  milk	LWOPNPPP
Mhot  pepper	MMXPNPPP
Mhot  potato	YGPPPPPP
Mhot  stone	WONPLPPP
Mhot  water	MPUPNPPP
Mhot _ 奶茶	NVOPMPPP
Mhotdog  bun	PLOPUPPP
Mhotel  breakfast	TLPPPPPP
Mhotplate  tofu	PTOPMPPP
Mhour  energy	ISPPTPPP
Mhummus  #exactg	PKSPRPPP
Mhummus ^ ^	PVOPLPPP
Mice  spice	UKPPPPPP
Micecream ^ ^	ORPQNPPP
Miced  lemon	OURNLPPP
Micing ^ ^	MLSRRPPP
Micing on the cake	UNNPPPPP
Mindividual ^ ^	NPOPTPPP
Minside  scoop	JVPPPPPP
Minside ^ ^	XOOPJPPP
Mitem  egg	LPOPPUPP
Mitem  had	XPPPMOMP
Mjacket  potato	OMOPVPPP
Mjackson  height	SONPPPPP
Mjaggery ^ ^	PLTPPPPP
Mjalapeno ^ ^	MLPSSPPP
Mjeera  rice	PVLPNPPP
Mjelly  custard	PPSPMPPP
Mjeonju  bibim	KQTPPPPP
Mjuice  junction	UOPPLPPP
Mjuice ^ ^	PKQSQPPP
Mjumbo  oat	OUTPPIPP
Mkadala  curry	PTPPLPPP
Mkale  from	VJPPPPPP
Mkaya  butter	PPTPLPPP
Mkcal  mate	NRPPPPPP
Mkcal ^ ^	XLNPNPPP
Mkebab  mein	UKPPPPPP
Mkettle  chip	PTOPMPPP
Mkey  lime	NOUPNPPP
Mkimchi  broth	PNUPMPPP
Mkimchi ^ ^	PRJPTPPP
Mkinako ^ ^	OTQPLPPP
Mkiwi  flatmate	SMPPPPPP
Mkoppepan ^ ^	PMOPTPPP
Mkuromitsu ^ ^	MSRPOPPP
Ml ^ ^	PPPPLPUP
Mlady  grey	NVOPMPPP
Mlap  cheong	PLUPOPPP
Mlard ^ ^	LSQQOPPP
Mlarge  bowl	OPOPNNQU
Mlarge ^ ^	NPSPMPPR
Mlatte ^ ^	OSLPRPPP
Mlayer of eggplant	WOMPMPPP
Mlb  cake	PVPPPKPP
Mleaf ^ ^	NVOPRPMO
Mlean , raw	PPSPMPPP
Mleftover  chicken	SNPPPPPP
Mleftover  rice	XNKPPPPP
Mleg  ham	LWOPPPPP
Mlemon  meringue	KUPPPPPP
Mlemon  pepper	PNUPMPPP
Mlemon and sugar	PVKPPPPP
Mlemonade ^ ^	PKTOSPPP
Mless  lowsugar	OPTPMPPP
Mlettuce  wrap	PMTPPPPP
Mlettuce ^ ^	SLPPQPPP
Mlevel  #02	QOTPOOOP
Mlight  creamy	NQLPVPPP
Mlight  dressing	ROSPLPPP
Mlight  meat	PPVPJPPP
Mlightly  salted	LQNPVPPP
Mlime  crema	PLTPPPPP
Mlime  juice	PXLPMPPP
Mlol ^ ^	TPPPMPPP
Mlondi ^ ^	LVPPOPPP
Mlondon  bagel	KUPPPPPP
Mlong  bean	PKVPPPPP
Mlong  grain	KOQPUPPP
Mlong  island	JVPPPPPP
Mlotus  root	PLSPQPPP
Mlowfat ( 1%	PPKPUPPP
Mlowsalt ^ ^	PPMPTPPP
Mlowsugar  iced	OOUPMPPP
Mlunch  box	UMOPOPPP
Mm ^ ^	WPMPLPPP
Mmac and cheese	PTOPMPPP
Mmacro ^ ^	UOOOPPOP
Mmango ^ ^	PONPTPPP
Mmaple ^ ^	PMSPPPPP
Mmargarine ^ ^	PMNPVPPP
Mmargarita  from	UKPPPPPP
Mmargherita ^ ^	PLSPQPPP
Mmarigold  yogurt	LTPPPPPP
Mmarmalade ^ ^	NVPPMPPP
Mmarmite ^ ^	PUPPLPPP
Mmasala  chai	PTLPPPPP
Mmashed ^ ^	OPTPNPPP
Mmasoor  dal	PMPPSPPP
Mmata  rice	NVOPLPPP
Mmattha ^ ^	PULPOPPP
Mmayonnaise  sub	PLPPTPPP
Mmayonnaise ^ ^	OLPSSPPP
Mmayonnaise and celery	POVPKPPP
Mmcdonald  #03	UKPPPPPP
Mmcdonald  cheeseburger	MUPPPOPP
Mmeal  prep	YLPPKPPP
Mmeal ^ ^	MPPPTPPP
Mmedium  sugarfree	PPPPNOTP
Mmedium ^ ^	OPOPLPXP
Mmee  kia	PKWPNPPP
Mmee  pok	PNUPMPPP
Mmee  sua	PSMPPPPP
Mmilk  #exactg	PMPPSPPP
Mmilk  honey	PUPPKPPP
Mmilk  protein	PKOPVPPP
Mmilk  tea	SGQPVPPP
Mmilk and a	PTMPPPPP
Mmince ^ ^	WONMPPPP
Mmini  cup	PPOPOPTP
Mmini  pepper	PVPPPKPP
Mmini  pork	PLPPPTPP
Mmini and a	PPVPJPQP
Mmint  chutney	PTNPOPPP
Mmint  mayonnaise	PNTPMPPP
Mmixed  into	UPOPMPPP
Mmixed  vegetable	PJUPQPPP
Mmixed ^ ^	VPLPNPPP
Mmom  is	LPPPTPPP
Mmomo and yuzu	VKOPPPPP
Mmorning  roll	KRPPSPPP
Mmozzarella  tomato	POUPMPPP
Mmtr  rava	LTPPPPPP
Mmug  cake	MWPPQLPP
Mmunchy  energy	TLPPPPPP
Mmushroom  #exactg	PTQPLPPP
Mmushroom  sauce	PLNPVPPP
Mmushroom  toast	PTQPLPPP
Mmushroom and feta	PSMPPPPP
Mmushy  pea	PTMPPPPP
Mmutton  dressed	SMPPPPPP
Mmy  mom	LPSPQPPP
Mnasi  impit	PMSPPPPP
Mnature  candy	TMPPOPPP
Mnature  valley	KUPPPPPP
Mnegi ^ ^	MQTPOPPP
Mnew  pot	KVPPPPPP
Mno  #01	IPPPWPPP
Mno  #02	LPPPTPPP
Mno  added	KPPPVPPP
Mno  bake	LTPPPPPP
Mno  bun	NPWPKPPP
Mno  dressing	JPOPWPPP
Mno  fry	SPPPNPPP
Mno  icing	LPPPTPPP
Mno  noodle	LPPPTPPP
Mno  rice	TOPPNPPP
Mno  sauce	MPPPTPPP
Mnondairy  milk	POJPYPPP
Mnonfat _ 奶	PULPPPPP
Mnoodle  pork	PPUPKPPP
Mnoodle  some	UPLOPPPP
Mnoodle  soup	PMMPWPPP
Mnot  iced	MPPPSPPP
Mnot  really	QPPPPPPP
Mnt \$ #05	UPNPNPPP
Mnut ^ ^	QKPOUPPP
Mnutmeg  dusted	RNPPPPPP
Moat  cortado	NUPPMPPP
Moat  latte	NUOOPOOP
Moat  peanut	PPTPMPPP
Moat ^ ^	PMTPPPPP
Moatmeal  cardigan	TLPPPPPP
Moatmeal ^ ^	PONPTPPP
Moaxaca  cheese	OMUPOPPP
Moil ^ ^	PMKOXPPP
Mold  fashioned	SNPPPPPP
Mold  rice	MPPPSPPP
Mold  town	HXPPPPPP
Molive and #02	PTLPPPPP
Monion  #exactg	PVNPLPPP
Monion  ring	PVLPNPPP
Monly  from	KPPPUPPP
Moop ^ ^	TPPPLPPP
Moven  chip	OTOPOPPP
Mover  rice	VONPNPPP
Mover the wall	LPPPTPPP
Moyster  cracker	PUKPPPPP
Moyster  egg	PLVPOPPP
Moyster  sauce	PTQPKPPP
Mpad  thai	VLOPPPPP
Mpalm  sugar	KPUPPPPP
Mpanini ^ ^	QLMPVPPP
Mpanino ^ ^	LOPPUPPP
Mpapadum ^ ^	PNTPNPPP
Mpaper  thin	ULPPPPPP
Mparmesan  salad	PJPPVPPP
Mparmesan ^ ^	NVPPMPPP
Mpart  nonfat	LTQPPPPP
Mpassionfruit ^ ^	PMXPLPPP
Mpasta  for	MRPPQPPP
Mpasta  la	UKPPPPPP
Mpasta ^ ^	NLPPVPPP
Mpaste ^ ^	OPNPTPPP
Mpatty  is	TPLPPPPP
Mpea  risotto	PLOPUPPP
Mpea  soup	UIRPPPPP
Mpea , carrot	PPTPLPPP
Mpea ^ ^	NVKPQPPP
Mpea and gravy	PTLPPPPP
Mpea in a	UMPPPPPP
Mpeach  vibe	OPTPMPPP
Mpeanut  dipping	OTMPPPPP
Mpeanut  sauce	RTMPNPPP
Mpeanut and dried	PMTPOPPP
Mpear  shaped	TLOPPPPP
Mpear ^ ^	OSOPPPPP
Mpearl  couscous	OUNPNPPP
Mpeel ^ ^	KPQRRPPP
Mpeeled ^ ^	OOUPMPPP
Mpepper  sauce	PSKPSPPP
Mpepper  strip	NUNPOPPP
Mpepper and onion	PMTPPPPP
Mpepperoni , stuffed	PPMPSPPP
Mpepperoni ^ ^	PKUPPPPP
Mperinaise ^ ^	MTQPNPPP
Mpickled  carrot	PKRPTPPP
Mpickled  cucumber	OVJPQPPP
Mpickled  green	OMSPRPPP
Mpie ^ ^	PONPSPPP
Mpie in the sky	ULPPPPPP
Mpiece of cake	UMPPPPOP
Mpig in blanket	LRRPPPPP
Mpineapple  vodka	PNLPVPPP
Mpiping  hot	TMPPPPPP
Mpita  salad	PUPPKPPP
Mpita ^ ^	NMOSRPPP
Mplain  bagel	LPSPQPPP
Mplain  naan	PUKPPPPP
Mplain  rice	PVKPPPPP
Mplain ^ ^	WNOPLPPP
Mplain and simple	VPLPNPPP
Mplant  milk	ONLPXPPP
Mplate ^ ^	QPOPNPOS
Mplease ^ ^	TPPPMPPP
Mpocket ^ ^	LOOPUPPP
Mpod ^ ^	JPTPRPPP
Mpodded ^ ^	NNTPPPPP
Mpopper ^ ^	OTOPMPPP
Mpork  belly	QLYPJPPP
Mpork  floss	PSKPRPPP
Mpork  noodle	PMMPVPPP
Mpork  roll	TOMPOPPP
Mpork  scratching	PUMPOPPP
Mportion ^ ^	LPPPPPUP
Mpot  from	OPPPUPLP
Mpot ^ ^	NOOPMPWP
Mpotato  bhaji	PLTPPPPP
Mpotato ^ ^	TLQNRPPP
Mpotato and pepper	OTMPPPPP
Mpouring  cream	KUPPPPPP
Mpre  cooked	NPMPUPPP
Mpressed  from	UPNPNPPP
Mproat ^ ^	TLPPPPPP
Mprotein  #01	LPPPUPPP
Mprotein  #exactg	XJMPQPPP
Mprotein  bar	QULPOPPP
Mprotein  chicken	VPMPMPPP
Mprotein ^ ^	MPPPTPPP
Mprovolone ^ ^	PMTPOPPP
Mpudding  lane	UNMPOPPP
Mpuerto  rican	NONPVPPP
Mpuff  pastry	PKVPPPPP
Mpumpernickel ^ ^	PIRPVPPP
Mpurple  sweet	NVPPLPPP
Mquartered ^ ^	PPUPKPPP
Mquartersugar ^ ^	NPUPNPPP
Mquince  paste	PTOPMPPP
Mquinoa  salad	ONNPTPPP
Mragu ^ ^	PNNPTPPP
Mraising  flour	MPPPTPPP
Mrasher  bacon	UNMPPPPP
Mraspberry  pi	ULPPPPPP
Mraspberry ^ ^	NTRPLPPP
Mraw  #exactg	PPRPOPPP
Mraw ^ ^	NPTPNPPP
Mready  made	LPMPWPPP
Mready  to	GVSPPPPP
Mred  bean	OPUQLPPP
Mred  cabbage	OTQPLPPP
Mred  herring	XLMPPPPP
Mred  hot	WJPPPPPP
Mred  kidney	PKNPWPPP
Mred  rice	OZLPLPPP
Mred  sauce	LMXPOPPP
Mregular  size	NPNPOPUP
Mregular ^ ^	NPRPMPRR
Mremoved ^ ^	LPPPTPPP
Mrestaurant  curry	LUPPPPPP
Mrestaurant ^ ^	TPKPRPPP
Mrestaurant _ 锅贴	KUPPPPPP
Mrice  #unitbowl	OSNPOPPP
Mrice  at	PTOPMPPP
Mrice  ball	PJRPTPPP
Mrice  bok	PTPPLPPP
Mrice  bowl	THLPYPPP
Mrice  box	PKPPUPPP
Mrice  cake	QKRPSPPP
Mrice  carrot	PUNPMPPP
Mrice  grated	PUNPLPPP
Mrice  green	PVPPJPPP
Mrice  had	MUSPKPPP
Mrice  noodle	PLSPRPPP
Mrice  nori	POSPNPPP
Mrice  omelette	PWOPJPPP
Mrice  pea	PVPPJPPP
Mrice  skinless	PJPPVPPP
Mrice  soup	PJSPSPPP
Mrice  tamagoyaki	PROPOPPP
Mrice  water	ULOPPPPP
Mrice _ 剩	WNLPOPPP
Mrice _ 后	UKPPPPPP
Mrice and mince	PMTOPPPP
Mrice and naan	PTPPLPPP
Mrice and pea	PWNPLPPP
Mrice and salad	PLTPPPPP
Mrice with #02	NUMPPPPP
Mrice with fried	PMOPTPPP
Mrinsed ^ ^	OPTPMPPP
Mrioja ^ ^	PNNPTPPP
Mripe  banana	TMOPQPPP
Mroasted  #exactg	POUPMPPP
Mroasted  chickpea	LTPPPPPP
Mroasted  pepper	PLSPQPPP
Mroasted  potato	PWMPNPPP
Mroasted  tomato	ORNPQPPP
Mroasted , mixed	MOOPUPPP
Mroasted ^ ^	POWPJPPP
Mrock  sugar	OPUPLPPP
Mrokeby  protein	MTPPPPPP
Mroll of kimbap	VKOPPPPP
Mrolled in coconut	SPNPOPPP
Mrose  syrup	PLTPOPPP
Mrosemary  focaccia	KUPPPPPP
Mroti ^ ^	PVLPNPPP
Mruby  red	VKPPPPPP
Msabzi ^ ^	PKOPVPPP
Msaffola  masala	LTPPPPPP
Msage  butter	MUOPOPPP
Msage ^ ^	QNXPJPPP
Msalad  #01	PTPPLPPP
Msalad  bar	UKPPPPPP
Msalad  cream	PWPPIPPP
Msalad  dressing	POLPUPPP
Msalad  flavored	PPUPKPPP
Msalad  leaf	LTPPPPPP
Msalad and #02	NUPPMPPP
Msalmon ^ ^	OOUPNPPP
Msalsa  #exactg	PJRPTPPP
Msalt  water	PUNPNPPP
Msalt ^ ^	PQKPUPPP
Msalt and vinegar	PMVPNPPP
Msalted  butter	PTNPPPPP
Msalted  caramel	NOOPTPPP
Msalted  yolk	OMSPQPPP
Msambal ^ ^	OSTPJPPP
Msauce ^ ^	OLORUPPP
Msauerkraut ^ ^	OVOPMPPP
Msausage ^ ^	OQKSSPPP
Mscallion ^ ^	PLUPPPPP
Mschmear of cream	UKPPPPPP
Mscoop ^ ^	NPPPMPUP
Mscooped  up	WPMPMPPP
Mscrambled , or fried	PPMPTPPP
Msea  salt	PMNPUPPP
Msea ^ ^	VNNOOPPP
Mseafood  paella	KUPPPPPP
Mseafood  sauce	PVNPMPPP
Mseared  scallop	MSPPPPPP
Mseasoning ^ ^	RONNSPPP
Mseaweed  thin	MVPPMPPP
Msecond  toast	TMPPOPPP
Mseed ^ ^	QKQPSPPP
Msesame  paste	PLUPPPPP
Msharp  cheddar	MVOPNPPP
Mshatteringly  crisp	TMPPOPPP
Msheet  pan	LVPPPNPP
Mshell ^ ^	HPRRSPPP
Mshelled ^ ^	PPUPKPPP
Mshepherd  purse	ONUPOPPP
Mshort  stack	UKPPPPPP
Mshort and sweet	UPMPNPPP
Mshredded  cabbage	PVLPOPPP
Mshredded  mozzarella	OTMPPPPP
Mshrimp  broccoli	PQLPTPPP
Mshrimp  cracker	PUNPNPPP
Mshrimp  rice	PJOPWPPP
Mside  salad	OSNPPPPP
Mside ^ ^	SPOPMOQR
Msingle  origin	ITPPSPPP
Msingle  scoop	YOOPJPPP
Msixinch with cheese	PPPPMPSP
Mskin ^ ^	IPOUSPPP
Mskinless , #exactg	PPLOTPPP
Mskinless ^ ^	MOJXQPPP
Msliced  banana	PVMPNPPP
Msliced  into	LPUPPPPP
Msliced  onion	OUMPOPPP
Msliced  pork	PNSPPPPP
Msliced  potato	LOUPPPPP
Msliced  up	TPNPNPPP
Mslow  simmered	TLPPPPPP
Msmall  #unitbowl	POPPOWLP
Msmall  bag	PPPPPNTO
Msmall  bowl	OOOPOMTS
Msmall  chip	NPOPPXMO
Msmall  from	NPPPOPUP
Msmall  plate	NPPPOLOX
Msmall  potato	[QPPPEOP
Msmall  rice	OOOPN[KO
Msmall  wonton	PWPPPIPP
Msmall ^ ^	MOPPLNXR
Msmall _ 圆子	OPPPUOMP
Msmashed  avocado	PTOPNPPP
Msmoked  haddock	PKUPPPPP
Msmoked  salmon	PUOPNPPP
Msmoky  baba	QPPPPPPP
Msmoothy ^ ^	OMPPTPPP
Msnack  plate	OQPPPPPP
Msoaked  for	NPUPMPPP
Msoda  water	OSSPKPPP
Msoda ^ ^	PLUPPPPP
Msoft  chapati	TMPPPPPP
Msoft  taco	LUOPPPPP
Msoft  tofu	NLVPPPPP
Msos  cili	MUOPOPPP
Msoup  no	UPPSIPPP
Msoup ^ ^	MOOPVPPP
Msoup with egg	PPVPJPPP
Msour  grape	VJPPPPPP
Msour  plum	OVMPNPPP
Msourdough ^ ^	OUOPMPPP
Msouthern  fried	LUPPPPPP
Msoy  bean	RTMPNPPP
Msoy ^ ^	OMVPMPPP
Mspaghetti  squash	PSMPPPPP
Mspaghetti ^ ^	OOMPUPPP
Mspice  level	UOOPMPPP
Mspicy  jambalaya	UKPPPPPP
Mspinach ^ ^	NQSPNPPP
Mspinach and ricotta	POTPMPPP
Msplash of milk	PPOPOSOP
Mspray of frylight	TLPPPPPP
Mspread  from	KPPPUPPP
Mspread ^ ^	JOSPUPPP
Msteak ^ ^	MUNPPPPP
Msteamed  chicken	OUPPMPPP
Msteamed  fish	NUMPPPPP
Msteamed  milk	ONTPOPPP
Msteamed ^ ^	PNVPLPPP
Mstewed  chicken	NTPPOPPP
Mstewed  rhubarb	NTOPOPPP
Mstir  fried	VPNPLPPP
Mstirfry  vegetable	PVPPJPPP
Mstirfry ^ ^	PLNPVPPP
Mstone ^ ^	KNUSOPPP
Mstore ^ ^	WLOPOPPP
Mstrawberry  for	LTPPPPPP
Mstrawberry and lime	POKPVPPP
Mstreet  toast	IWPPPPPP
Msu  ji	LVNPPPPP
Msugarfree  hot	PPTPLPPP
Msugarfree  tea	PVNPLPPP
Msugarfree ^ ^	OPLUPPPP
Msugarfree _ 豆浆	PWLPNPPP
Msunny  side	LYLPOPPP
Msuper  bowl	TNOPPPPP
Msuper  green	KVSPMPPP
Msuper  ring	MSPPPPPP
Msurf and turf	MSPPPPPP
Msushi  rice	PMWPLPPP
Msweet  curry	OUMPOPPP
Msweet  sauce	OQUPLPPP
Msweet ^ ^	UMMPSPOP
Msyrup  drenched	TLPPPPPP
Msyrup  soaked	TLPPPPPP
Mt  #02	IWPPPPPP
Mt  bone	PMOPTPPP
Mtahini ^ ^	PRSPMPPP
Mtajin and chamoy	PTLPPPPP
Mtake  #03	ITPPSPPP
Mtaro  ball	PTOPMPPP
Mtartar  sauce	PULPPPPP
Mtartar ^ ^	LNTROPPP
Mtawa  fry	MPPPSPPP
Mtea  break	VJPPPPPP
Mtea  egg	LWNPOPPP
Mtea  energy	UKPPPPPP
Mtea  tonight	VJPPPPPP
Mtea and #02	MTPPPPPP
Mtea with milk	MTPPOPPP
Mteh  o	PTMPOPPP
Mtemperature ^ ^	MPPPSPPP
Mten  don	OLSPQPPP
Mtender  stuffed	RNPPPPPP
Mteriyaki  chicken	OKXPNPPP
Mthi  isnt	IWPPPPPP
Mthick  white	OPTPPNPP
Mthin ^ ^	OPPPVPMP
Mting ^ ^	LUOPPPPP
Mtiny  #w1	UPPPMOPP
Mtoast  after	UKPPPPPP
Mtoast  at	PMPPTPPP
Mtoast  egg	PTRPJPPP
Mtoast and a	PUPPLPPP
Mtoasted  white	OLVPOPPP
Mtoasted ^ ^	VOMPNPPP
Mtoffee ^ ^	OOVPLPPP
Mtofu  miso	PUPPLPPP
Mtomato  basil	PPJPVPPP
Mtomato  broth	OPUPLPPP
Mtomato  chutney	PROPOPPP
Mtomato  focaccia	PTPPMPPP
Mtomato  juice	NUQPKPPP
Mtomato  sauce	OOROROPP
Mtomato  soup	OOVPLPPP
Mtonic ^ ^	PLQPTPPP
Mtopping ^ ^	KORSRPPP
Mtorn ^ ^	PPUPKPPP
Mtotal ^ ^	VOOPMPPP
Mtropical  smoothy	JVPPPPPP
Mtube ^ ^	SOOPOPPP
Mtuna  mayonnaise	PPUPKPPP
Mtuna in springwater	PJVPPPPP
Mturkey  sandwich	PKUPPPPP
Mturkey ^ ^	WOKPPPPP
Mturkish ^ ^	MOOPVPPP
Mturnip  egg	PMVPMPPP
Mtwice  baked	LTPPPPPP
Mtzatziki ^ ^	PUOPMPPP
Mudon ^ ^	NMRPRPPP
Muncooked ^ ^	MPTPOPPP
Munsweetened  almond	PNSPPPPP
Munsweetened  iced	PPLPTPPP
Munsweetened  soy	PVMPNPPP
Munsweetened ^ ^	NPPPSPPP
Mup ^ ^	NPPPSPPP
Mupper  crust	LTPPPPPP
Mvanilla  #exactg	PPVPJPPP
Mvanilla  candle	UKPPPPPP
Mvanilla ^ ^	NRLPTPPP
Mvanilla with aunithandful	NPVPLPPP
Mvegetable ^ ^	OKRPUPPP
Mvine  leaf	NSRPNPPP
Mvitagen ^ ^	LTPPPPPP
Mvodka  seltzer	PMPPSPPP
Mwaffle ^ ^	QLSPPPPP
Mwalnut and brown	PUKPPPPP
Mwarm  milk	IXNPPPPP
Mwarm  pita	ULOPPPPP
Mwater ^ ^	QOTONPPP
Mwatermelon  sugar	YHOPPPPP
Mwheat  bun	PPMPTPPP
Mwheat with all	OPUPLPPP
Mwhey  powder	PSMPPPPP
Mwhey ^ ^	PJTPRPPP
Mwhich  was	SPOPOPPP
Mwhipped  butter	MUPPNPPP
Mwhipped  potato	KRSPPPPP
Mwhite  bean	PQLPTPPP
Mwhite  bread	PMPPTPPP
Mwhite  bun	MNRPTPPP
Mwhite  butter	OYKPMPPP
Mwhite  chocolate	PLUPPPPP
Mwhite  rice	PWLPNOPP
Mwhite  rum	ONUPNPPP
Mwhite  wine	PQSPMPPP
Mwhite ^ ^	NOOPTPPP
Mwhiz and onion	MPTPNPPP
Mwhole  enchilada	UOPPPLPP
Mwhole  thing	KPOPNPXP
Mwhole  truth	MVPPPMPP
Mwhole ^ ^	NPUPQOMP
Mwholefood  hot	UKPPPPPP
Mwholemeal ^ ^	SMUPLPPP
Mwine  #unitglass	LTPPPPPP
Mwithout  other	MPPPTPPP
Mwithout  salt	JPPPVPPP
Mwrap ^ ^	TMNPQPPP
Myasai  juice	PUKPPPPP
Myellow  noodle	NLZPMPPP
Myerba  mate	LTPPPPPP
Myoajung ^ ^	TOPPMPPP
Myogurt  covered	PJVPPPPP
Myogurt  granola	ORTPLPPP
Myoutiao ^ ^	OXNPKPPP
Myum  cha	WIPPPPPP
Mzero ^ ^	LPLPXPPP
Mzi  char	VLOPOPPP
Mトール ^ ^	TOOPNPPP
M上班摸  fish	TLPPPPPP
M丝 ^ ^	OPMPUPPP
M公仔面 ^ ^	PMPPTPPP
M冻柠茶  lowsugar	PVNPMPPP
M分  sugar	NOLPWPPP
M味 ^ ^	OPMPUPPP
M嘴边肉 ^ ^	PUNPNPPP
M天气好冷 ^ ^	TPPPMPPP
M奶  oil	NQOTOPPP
M拌饭 ^ ^	PUPPKPPP
M斋啡 ^ ^	KVPPOPPP
M烩  rice	MOOPUPPP
M珍珠 ^ ^	PSMPPPPP
M粉 ^ ^	NOPPTPPP
M红烧肉  #unitpiece	OTPPMPPP
M美乃滋 ^ ^	MPPSPPPP
M要  rice	TPOMPPPP
M走葱 ^ ^	LOPWNPPP
M里  noodle	UOOPNPPP
M食べちゃった ^ ^	UPPPLPPP
M馅 ^ ^	UONPNPPP
M香 _ 菜	MPPTPPPP
M麻酱 ^ ^	PTOPMPPP
M빼고 ^ ^	UOPPMPPP
N#0/04  detail	POMPSPPP
N#01  bread()	UNQPMPPP
N#01  unknown1	ULPPOPPP
N#01size  food2	WKOPPPPP
N#02  #02	UPPPPPLP
N#02  #w2	PLPPPUPP
N#02  cured()	ULPPOPPP
N#02  dish()	OTLPQPPP
N#02  nut()	VNLPPPPP
N#02  snack()	NWLPPPPP
N#02  sweet(-	MWLPPPPP
N#02 colon #01	SPPPSKPP
N#03  dish()	OLVPPPPP
N#03  fruit()	MVNPOPPP
N#03  nut()	PULPPPPP
N#03 and a	MPPPPSPP
N#03 colon #02	UPPPPNNP
N#04  chatter	NMRPUPPP
N#04  food3	VLOPQPPP
N#05  food3	RNTPLPPP
N#exact  #exact	SPPPPSKP
N#exact  alcohol()	OWKPPPPP
N#exact  alcohol(-	QTLPOPPP
N#exact  bread()	NYLPOOPP
N#exact  cafe()	MVMPPPPP
N#exact  cereal()	SKSPPPPP
N#exact  detail	PPTPOOOO
N#exact  dish()	PSOPOPPP
N#exact  dish(-	NVPONOOO
N#exact  food2	PQTPMOPP
N#exact  food3	MWPPNOPP
N#exact  measure	ONRONTPO
N#exact  milk(-	PPRPOPPP
N#exact  nut(-	SITPPPPP
N#exact  sandwich(-	OWLPNPPP
N#exact  sugar()	UNMPPPPP
N#exact  sugar(-	PUKPPPPP
N#exact  sweet()	STKPPOOP
N#exact  unknown3	OSSOOOOO
N#exact  yogurt()	PJWPPPPP
N#exact colon vegetable()	PTMPPPPP
N#exact comma #exact	NOPPPWNO
N#exact comma detail	QULPOPPP
N#exact comma fat()	PMTPPPPP
N#exact comma fish()	PSMPPPPP
N#unit  #02	QSPPPOMP
N#unit  #exact	OOPPPMVP
N#unit  #unit	PPPPPTMP
N#unit  a	UPPPPKPP
N#unit  alcohol()	MZIPPPPP
N#unit  bread()	OQTPMPPP
N#unit  cafe()	OMTPPPPP
N#unit  cheese(-	PNSPPPPP
N#unit  cured()	PTLPPPPP
N#unit  fish(-	OULPPPPP
N#unit  food1	NQSPOPPP
N#unit  grain(-	PUKPPPPP
N#unit  measure	QXPPOKMP
N#unit  meat()	PUKPQPPP
N#unit  other()	PVJPPPPP
N#unit  soup()	SKRPPPPP
N#unit  sugar()	OLUPPPPP
N#unit  unknown2	PSOPOPPP
N#unit  yogurt()	PULPPPPP
N#unit comma detail	UPNPNPPP
N#unit comma unknown2	VOMPPPPP
N#unit line #unit	OPPPPMUO
N#unit with sauce(-	PROPPPPP
N#w0  #w1	UPPPPNNP
N#w0  bread()	SRLOOPPP
N#w0  cafe()	NPSPPPPP
N#w0  drink()	NOTOPPPP
N#w0  food1	UKOPQPPP
N#w0  grain()	TLJOWPPP
N#w0  sweet()	LYLPOPPP
N#w0 with unknown3	VMOPPPPP
N#w1  chatter	XJPPOPPP
N#w1  energy	PPPPUPMO
N#w1  measure	MPPPPOUP
N#w1  sweet()	NUMPPPPP
N#w1  unknown2	TMPPPPPP
N#w1  unknown3	UKOPQPPP
N#w1  vegetable()	OMTPPPPP
N#w2  egg()	OOSPPPPP
N#w2  fruit()	MSOPRPPP
N#w2  sugar()	VJPPPPPP
N#w2  unknown3	SLNPTPPP
N#w2  vegetable()	UNOPOPPP
N#x2  detail	ONTPPPPP
N^  #0/000	TNPPPOPP
N^  #exact	PNPPPSOP
N^  alcohol(-	JVPSPNPP
N^  bread()	KVPPPOPP
N^  cereal()	PRPPPOPP
N^  cured()	KVPPPPPP
N^  detail	PTOPOOPP
N^  drink(-	KWOPPOPP
N^  fish(-	PMSPPOPP
N^  food3	PUOPONPP
N^  fruit()	TLPPPPPP
N^  grain(-	NTOPOOPP
N^  nut()	TMPPPOPP
N^  sandwich()	MTPPPPPP
N^  sandwich(-	PTOPONPP
N^  sauce(-	JXOPPOPP
N^  seller	QUPPOMPO
N^  snack()	HZPPPOPP
N^  soup()	LTPPPPPP
N^ with a	UPPPPLPP
Na  alcohol()	NVLPPPPP
Na  alcohol(-	LWOPPPPP
Na  bread()	QLUOOPPP
Na  bread(-	OLUPQPPP
Na  cafe()	RTNPNPPP
Na  cereal()	TLQPPPPP
Na  detail	QPSOOPPP
Na  drink()	QSNPPPPP
Na  drink(-	RQMPPPPP
Na  fish()	TNNPPPPP
Na  food1	SOOPOPPP
Na  food3	JQUPQPPP
Na  fruit()	NUOPOPPP
Na  grain()	UKPPPPPP
Na  grain(-	UIRPPPPP
Na  meat()	TSJPPPPP
Na  nut()	PUNPOPPP
Na  sandwich(-	NNXPNPPP
Na  sauce()	TJRPPPPP
Na  seller	KUPPPPPP
Na  snack()	SJTPPPPP
Na  sweet(-	PVOONOOO
Na  vegetable()	UMOPPPPP
Nalcohol()  #02size	PPPPPULP
Nalcohol()  #w0	TPOPPNPP
Nalcohol()  alcohol()	PMYPKPPP
Nalcohol()  chatter	VONPMPPP
Nalcohol()  detail	XOKPPPPP
Nalcohol()  drink()	PLPPTPPP
Nalcohol()  fish(-	PMLPWPPP
Nalcohol()  food3	LNVPPPPP
Nalcohol()  snack(-	PVOPJPPP
Nalcohol()  unknown3	UOPPLPPP
Nalcohol() comma #w0	UPPPPMOP
Nalcohol() comma alcohol()	PMUPNPPP
Nalcohol() with a	VPPPPJPP
Nalcohol() with alcohol()	RIWPNPPP
Nalcohol() with drink()	PLXPMPPP
Nalcohol() with drink(-	PIXPOPPP
Nalcohol-)  #02	UPPPOQKP
Nalcohol-)  #04	LPPPUPOP
Nalcohol-)  alcohol()	PMXPKPPP
Nalcohol-)  chatter	TPOPMPPP
Nalcohol-)  drink()	PMKPXPPP
Nalcohol-)  fruit()	PJVPQPPP
Nalcohol-)  sauce()	POLPUPPP
Nalcohol-) with alcohol()	PHYPOPPP
Nalcohol-) with food3	VMNPOPPP
Nalcohol-) with fruit()	PJWPPPPP
Nasize  food2	UMOPOPPP
Naunit  #02	OVPPPLPP
Naunit  alcohol()	LYMPOPPP
Naunit  chatter	VMOPOPPP
Naunit  detail	SSNONOPO
Naunit  dish(-	NWLPPPPP
Naunit  food2	TQMPOPPP
Naunit  nut(-	PLVPOPPP
Naunit  snack()	LVOPOPPP
Naunit  spice()	UNMPPPPP
Naunit  sweet(-	LWOPPPPP
Naunit  vegetable(-	MTOPPPPP
Naunit  yogurt()	PTLPPPPP
Naunit with bean()	PLTPPPPP
Nbean()  #01	PPPPPUKP
Nbean()  chatter	MPPPTPPP
Nbean()  detail	NPXPKPPP
Nbean()  dish()	PKNPWPPP
Nbean()  dish(-	PKNPWPPP
Nbean()  egg()	PUOPLPPP
Nbean()  grain()	PTQPLPPP
Nbean()  grain(-	PTOPMPPP
Nbean()  sauce()	PTQPKPPP
Nbean()  soup(-	PTPPLPPP
Nbean() and detail	UMMPRPPP
Nbean() comma detail	OOLPVPPP
Nbean() comma measure	OPNPVOOP
Nbean() with grain()	PULPOPPP
Nbean(-  bean-)	ORJPVPPP
Nbean-)  grain()	PPUPMPOP
Nbean-) and grain(-	PKPPUPPP
Nbean-) colon detail	OPVPLPPP
Nbean-) comma detail	PPXPHPPP
Nbean-) with bread()	PUNPNPPP
Nbread()  #0/00	NPPPPNUO
Nbread()  #0/001	NOPPUPOP
Nbread()  #01	RPPPOIVP
Nbread()  #02	NPPPPMUP
Nbread()  #02size	PPPPONTP
Nbread()  #04	TPPPOPOP
Nbread()  #exact	PPPPPVKP
Nbread()  #w0	NPOPONWO
Nbread()  bread()	MLNPYPPP
Nbread()  bread(-	PMPPSPPP
Nbread()  cafe(-	PVLPMPPP
Nbread()  cheese()	PVOPKPPP
Nbread()  cured()	OMVPNPPP
Nbread()  detail	UQMPNPPP
Nbread()  dish()	OSQPMPPP
Nbread()  egg()	PTPPLPPP
Nbread()  fat()	PUPPKPPP
Nbread()  fruit()	OTQPLPPP
Nbread()  measure	TOOPSQJP
Nbread()  nut(-	PVNPLPPP
Nbread()  sauce()	PUOPLPPP
Nbread()  snack()	PIPPWPPP
Nbread()  unknown3	ZQOPGPPP
Nbread()  vegetable()	PWNPKPPP
Nbread() and vegetable()	PQRPMPPP
Nbread() colon #01	OPPPONUP
Nbread() colon #02	OPPPPMUP
Nbread() comma bread()	POTPMPPP
Nbread() comma bread(-	PMNPVPPP
Nbread() comma measure	NPNP[NNN
Nbread() comma unknown1	UPPPLPPP
Nbread() with food2	OTOPNPPP
Nbread() with sugar()	NYKPOPPP
Nbread() with vegetable()	ONUPOPPP
Nbread-)  #01	OPPPPHYP
Nbread-)  #02	OPPPOHZP
Nbread-)  cafe(-	PWMPLPPP
Nbread-)  chatter	UOPPLPPP
Nbread-)  detail	QVNPKPPP
Nbread-)  dish(-	PUOPLPPP
Nbread-)  egg(-	PSOPNPPP
Nbread-)  unknown3	LWPPNPPP
Nbread-)  vegetable()	PTOPMPPP
Nbread-) and a	MPPPPTPP
Nbread-) comma bread()	PNOPTPPP
Nbread-) comma chatter	JPVPPPPP
Nbread-) with detail	PPMPSPPP
Nbread-) with fish()	PSMPPPPP
Nbread-) with sugar()	OVMPNPPP
Ncafe()  #02	PPPPQTKP
Ncafe()  #unit	PPTPPOOO
Ncafe()  #w0	SPQPORLP
Ncafe()  #w2	POVPPNLP
Ncafe()  cafe()	PHLP\\PPP
Ncafe()  cafe(-	PKOPVPPP
Ncafe()  cereal()	PMOPTPPP
Ncafe()  chatter	SQQPLPPP
Ncafe()  detail	LNXRMPPP
Ncafe()  food1	VPPPKPPP
Ncafe()  fruit()	MSLPTPPP
Ncafe()  measure	PPRPINXP
Ncafe() comma cafe()	PLVPOPPP
Ncafe() comma food2	OPLPVPPP
Ncafe() comma measure	QPNPMOVO
Ncafe() with a	TPPPOMPP
Ncafe() with detail	OMZPKPPP
Ncafe() with food2	UNOPNPPP
Ncafe() with milk()	NWOPNPPP
Ncafe() with sugar()	NVQPKPPP
Ncafe-)  #02	PPUPSNJP
Ncafe-)  #03	UPPPOPMP
Ncafe-)  #04	OPUPNPOP
Ncafe-)  #unit	OPWPONNO
Ncafe-)  #w0	UPOPPPLP
Ncafe-)  #w1	RPSPPOLP
Ncafe-)  bread()	PUOPLPPP
Ncafe-)  cafe()	OLRPSPPP
Ncafe-)  cafe(-	PINPXPPP
Ncafe-)  detail	JM_PLPOP
Ncafe-)  fruit()	PTPPMPPP
Ncafe-)  measure	QPPPJOXP
Ncafe-)  seller	XNOPMPOP
Ncafe-)  sweet()	RPLPRPPP
Ncafe-)  sweet(-	PMWPKPPP
Ncafe-)  unknown1	RPSPLPPP
Ncafe-)  unknown3	RNSPMPPP
Ncafe-) and a	XPPPPIPP
Ncafe-) comma cafe(-	PKVPOPPP
Ncafe-) comma detail	MNOPWPPP
Ncafe-) with fruit()	PMTPOPPP
Ncafe-) with milk(-	PNPPRPPP
Ncafe-) with sauce(-	PWMPMPPP
Ncereal()  #unit	PPPPPKUP
Ncereal()  cafe()	OKPPWPPP
Ncereal()  chatter	TPRPKPPP
Ncereal()  detail	QPRPMPPP
Ncereal()  fruit()	PTRPJPPP
Ncereal()  milk()	PSMPPPPP
Ncereal() comma cereal(-	PJVPPPPP
Ncereal() comma chatter	TPNPNPPP
Ncereal() comma detail	TPRPJPPP
Ncereal() with food3	NVNPOPPP
Ncereal() with milk(-	PSNPPPPP
Ncereal() with sugar()	PRNPPPPP
Ncereal() with unknown2	MOTPPPPP
Ncereal() with yogurt(-	PSMPPPPP
Ncereal-)  #02	PPPPPLTP
Ncereal-)  #exact	PPPPOMUP
Ncereal-)  #unit	PPPPPLUP
Ncereal-)  chatter	UPPPLPPP
Ncereal-)  measure	OPPPVOLP
Ncereal-)  milk()	PUNPMPPP
Ncereal-)  milk(-	PTNPMPPP
Ncereal-) with detail	OVOPLPPP
Ncereal-) with milk(-	PULPPPPP
Nchatter  #exact	MOPPPSSP
Nchatter  #unit	NNOOPTPQ
Nchatter  #w1size	NOPPPUOP
Nchatter  #w5	WMPPPNOO
Nchatter  aunit	ROOOOPPR
Nchatter  bean()	OLVOQPPP
Nchatter  bean(-	NOTPPPPP
Nchatter  cafe(-	KSNOUPPP
Nchatter  chatter	MNNP[ONO
Nchatter  cheese()	JSQPSPPP
Nchatter  detail	NNONZOOO
Nchatter  energy	OOPPPOSR
Nchatter  fat()	RLQORPPP
Nchatter  food1	SNPOTONO
Nchatter  fruit()	SNOORPPP
Nchatter  grain()	MRSOOPQP
Nchatter  grain(-	OLVPPPPP
Nchatter  milk()	SMTOMPPP
Nchatter  nut(-	MSMSPPPP
Nchatter  potato()	NNNNXPOP
Nchatter  potato(-	TIRPQPPP
Nchatter  sandwich()	VLPPOPPP
Nchatter  sandwich(-	RLTOOPPP
Nchatter  sauce()	SKNRRPPP
Nchatter  sauce(-	SKPOSPPP
Nchatter  seller	WOOOOOOO
Nchatter  soup()	JWNSOPPP
Nchatter  spice()	MMSPSPPP
Nchatter  sweet()	SSNONPOP
Nchatter  sweet(-	UPNPNPPP
Nchatter  unknown1	NNPOXOOO
Nchatter  unknown2	NNQOWOOO
Nchatter  vegetable(-	MPQPRPPP
Nchatter colon #01	LPPPPTPP
Nchatter colon detail	LUSPMPPP
Nchatter comma #01	NPPPPNUP
Nchatter comma #unit	OOPPPOUO
Nchatter comma chatter	VONPOOOP
Nchatter comma detail	QPKRSPPP
Nchatter comma meat()	ONTPPPPP
Nchatter comma unknown3	VNNPPPOP
Nchatter stop sweet()	RJPPTPPP
Nchatter with aunit	UOOPPOOO
Nchatter with cafe()	SSJPPPPP
Nchatter with cured()	PLUPOPPP
Nchatter with egg()	TNPPPPPP
Nchatter with egg(-	PTMPPPPP
Nchatter with fat(-	PTMPPPPP
Nchatter with food2	MRUONOOO
Nchatter with food3	PNTPOPPP
Nchatter with grain(-	PLVPPPPP
Nchatter with meat(-	OONPUPPP
Nchatter with potato(-	PJVPPPPP
Nchatter with sauce()	NTNPPPPP
Nchatter with unknown3	TKTOOPOP
Nchatter with vegetable(-	PQRPPOPP
Ncheese()  bread(-	PLPPTPPP
Ncheese()  detail	RMNPTPPP
Ncheese()  dish()	PJNPXPPP
Ncheese()  egg(-	PLOPVPPP
Ncheese()  food2	MOWPMPPP
Ncheese()  food3	ORKPTPPP
Ncheese()  fruit()	PVLPOPPP
Ncheese()  sauce()	PQWPJPPP
Ncheese()  unknown3	JOOPYPPP
Ncheese()  vegetable(-	PLQPSPPP
Ncheese() and dish(-	PKPPUPPP
Ncheese() comma #w0	PPPPPPKV
Ncheese() comma chatter	NPUPNPPP
Ncheese() comma cheese()	POUPMPPP
Ncheese() comma detail	NPSPOPPP
Ncheese() comma vegetable()	PUKPQPPP
Ncheese() with a	IPPPTSPP
Ncheese() with chatter	QPLPSPPP
Ncheese() with detail	OUMPOPPP
Ncheese(-  cheese-)	ONJPZPPP
Ncheese-)  chatter	UPPPLPPP
Ncheese-)  cheese(-	PMPPTPPP
Ncheese-)  fruit()	PSQPLPPP
Ncheese-)  vegetable()	PUOPKPPP
Ncheese-) with sweet(-	PNOPTPPP
Ncured()  #unit	PPPPPLTP
Ncured()  bread(-	PJPPVPPP
Ncured()  detail	MUQPMPPP
Ncured()  dish()	PKOPVPPP
Ncured()  food3	OOWPJPPP
Ncured()  fruit()	PSPPMPPP
Ncured() with a	LPPPOUPP
Ncured() with fruit()	PTLPPPPP
Ncured() with measure	MPTPPPPP
Ncured() with sauce(-	PLOPUPPP
Ncured-)  dish(-	PJNPXPPP
Ncured-)  egg()	PSQPMPPP
Ncured-)  vegetable()	PWMPLPPP
Ncured-) comma unknown2	KPUPPPPP
Ncured-) with a	QPPPSLPP
Ndetail  #05	MOPPPPPU
Ndetail  #exact	QPOPONSO
Ndetail  #unit	ORQPONTM
Ndetail  #w0	MOUPPQQN
Ndetail  a	OOPOQPSO
Ndetail  aunit	NOPPPOUP
Ndetail  bean()	OOIPYPPP
Ndetail  bean(-	PPNPSPPP
Ndetail  bread()	PUOOMPPP
Ndetail  bread(-	NTMPRPPP
Ndetail  chatter	NQNPUPPP
Ndetail  cheese()	ORLOTPPP
Ndetail  cheese(-	OKUOSPPP
Ndetail  detail	JQMPZOOO
Ndetail  dish(-	PPPPRPPP
Ndetail  drink()	ZMNPLPPP
Ndetail  drink(-	PKPPUPPP
Ndetail  egg()	MTONRPPP
Ndetail  fat()	PWMOMPPP
Ndetail  fish()	SOHOWPPP
Ndetail  fish(-	OUMOPPPP
Ndetail  food1	NONPVPPP
Ndetail  food2	JSJO\\OOO
Ndetail  food3	JTKPYPOP
Ndetail  fruit()	MMMPZPPP
Ndetail  grain()	NJROXPPP
Ndetail  measure	OQMOSNTO
Ndetail  meat()	RMJOXPPP
Ndetail  meat(-	OSKPTPPP
Ndetail  nut()	QOIPXPOP
Ndetail  sauce()	LVONQPPP
Ndetail  sauce(-	SQJOUPPP
Ndetail  snack()	ONMPVPPP
Ndetail  snack(-	PLNPWPPP
Ndetail  soup()	LUSPMPPP
Ndetail  soup(-	PMPPTPPP
Ndetail  sweet()	IWMPSPPP
Ndetail  unknown3	MNMOYPPP
Ndetail  vegetable()	MQEO_POP
Ndetail  vegetable(-	PIMP\\PPP
Ndetail  yogurt(-	TLPPPPPP
Ndetail and chatter	NPRPPPPP
Ndetail and detail	MMNPYPPP
Ndetail and sweet()	TOOPOPPP
Ndetail and unknown1	MPPPSPPP
Ndetail colon detail	OPLPWPPP
Ndetail colon food2	OPKPXPPP
Ndetail colon food3	OPJPXPPP
Ndetail comma #exact	MPPPPOVN
Ndetail comma #unit	PPPPPOTO
Ndetail comma detail	OPKPXPPP
Ndetail comma dish(-	PMOPTPPP
Ndetail comma measure	MORPWNOO
Ndetail comma nut(-	PMOPUPPP
Ndetail comma sweet()	VIOPRPPP
Ndetail comma vegetable()	PUIPRPPP
Ndetail stop #exact	PPPPPNUN
Ndetail stop detail	ROMPTPPP
Ndetail with fat()	NRJPVPPP
Ndetail with fat(-	PLTPPPPP
Ndetail with fruit()	SSLPNPPP
Ndetail with milk(-	PMPPUPPP
Ndetail with nut()	ONUPOPPP
Ndetail with sauce(-	PMPPTPPP
Ndetail with sugar()	ONQPSPPP
Ndetail with unknown3	JOXPPPPP
Ndetail with yogurt()	PKWPOPPP
Ndish()  #01	PPPPPQPP
Ndish()  #02	KPPPTLUP
Ndish()  #03	OPPPMMWP
Ndish()  #05	VPPPLPNP
Ndish()  #exact	RPPPOKUO
Ndish()  #unit	SPPPOLQQ
Ndish()  #w0	PPUPMLOT
Ndish()  #w1	LPPPONXP
Ndish()  #w2	OOPPKRUP
Ndish()  bean()	PLXPLPPP
Ndish()  bean(-	PMWPLPPP
Ndish()  cafe()	PXPPHPPP
Ndish()  chatter	YOPPHPPP
Ndish()  cheese()	PNUPMPPP
Ndish()  cured()	OQTPLPPP
Ndish()  detail	\\ULRBPPP
Ndish()  dish()	URSPFPPP
Ndish()  dish(-	QSOPMPPP
Ndish()  egg()	PSTPIPPP
Ndish()  energy	PPPPOPRO
Ndish()  fish()	NPWPKPPP
Ndish()  food2	VRQPHPPP
Ndish()  fruit()	PSSPJPPP
Ndish()  grain()	SQTPIPPP
Ndish()  measure	SQPPHQUO
Ndish()  meat()	PRVPHPPP
Ndish()  sauce(-	PTOPMPPP
Ndish()  soup()	P[NPGPPP
Ndish()  unknown2	VPOPMPOP
Ndish()  unknown3	ZOPQEPPP
Ndish()  vegetable()	QTQPKPPP
Ndish()  yogurt()	PVPPJPPP
Ndish() and aunit	MPPPOUOP
Ndish() and detail	OWNPKPPP
Ndish() and grain()	OVPPKPPP
Ndish() and vegetable()	PXMPKPPP
Ndish() colon detail	WOMPMPPP
Ndish() comma chatter	XPNPKPPP
Ndish() comma detail	MQTPNPPP
Ndish() comma fish()	PVNPLPPP
Ndish() comma food1	YONPKPPP
Ndish() comma food3	WOOPLPPP
Ndish() comma grain()	PPSPMPPP
Ndish() comma unknown1	JPPPVPPP
Ndish() comma unknown2	SPNPPPPP
Ndish() comma unknown3	UJRPOPPP
Ndish() comma vegetable()	PRRPLPPP
Ndish() line fish()	PUMPOPPP
Ndish() with a	LPPPOUPP
Ndish() with bean()	OKTPSPPP
Ndish() with bread()	PLQPRPPP
Ndish() with chatter	SOMPRPPP
Ndish() with fish()	OIZPNPPP
Ndish() with food2	NLWPPPPP
Ndish() with fruit()	VNLPPPPP
Ndish() with meat()	PLSPRPPP
Ndish() with nut()	PKUPPPPP
Ndish() with nut(-	PTLPPPPP
Ndish() with sweet()	OMTPPPPP
Ndish() with unknown3	MRSPOPPP
Ndish() with vegetable()	OMWPNPPP
Ndish(-  dish--	SLOOUOOO
Ndish(- and dish-)	ORSONOOO
Ndish(- with dish-)	MLOOYOOO
Ndish(- with dish--	ORLOVOOO
Ndish-)  #0/00	PPPPNOUO
Ndish-)  #04	TPOPMPQP
Ndish-)  #w0	PPTPNLPR
Ndish-)  bean(-	PUMPNPPP
Ndish-)  bread()	OONPTPPP
Ndish-)  chatter	UTOOJPOP
Ndish-)  cheese()	PNXPKPPP
Ndish-)  detail	VORQIPPP
Ndish-)  dish()	VLOPOPPP
Ndish-)  dish(-	TLUPLPPP
Ndish-)  fish(-	PJVPPPPP
Ndish-)  food2	UOUPGPPP
Ndish-)  food3	TQRPIPPP
Ndish-)  fruit()	QUMPMPPP
Ndish-)  grain(-	PMQPRPPP
Ndish-)  measure	SOOPNMTO
Ndish-)  meat()	OMVPOPPP
Ndish-)  meat(-	PIVPQPPP
Ndish-)  potato()	PVPPJPPP
Ndish-)  sandwich()	OKPPUPPP
Ndish-)  sauce()	QTSPHPPP
Ndish-)  soup()	PLOPVPPP
Ndish-)  sweet()	NNWPMPPP
Ndish-)  unknown1	[PLPKPPP
Ndish-)  unknown2	\\ONPHPPP
Ndish-)  unknown3	ZMSOHPOP
Ndish-)  vegetable()	QPSPMPPP
Ndish-) and a	LPPPOUPP
Ndish-) and cheese()	PRPPNPPP
Ndish-) and detail	OYPPIPPP
Ndish-) and food2	TOQPLPPP
Ndish-) and sauce(-	PUPPLPPP
Ndish-) and soup(-	PUPPKPPP
Ndish-) colon #02	OPOPOVNP
Ndish-) colon #exact	PPPPPQMS
Ndish-) colon #unit	PPOPPVLP
Ndish-) colon detail	MOZPLPPP
Ndish-) colon food3	PPSPMPPP
Ndish-) colon measure	UPPPNNOP
Ndish-) comma #02	NPPPOUNP
Ndish-) comma #unit	ROPPPNPR
Ndish-) comma a	LPPPOPWP
Ndish-) comma aunit	OPPPPLVP
Ndish-) comma chatter	\\OMPJPPP
Ndish-) comma food2	UOPPKPPP
Ndish-) comma grain(-	PNSPOPPP
Ndish-) comma measure	NPQPPNPT
Ndish-) comma sauce()	WMPPMPPP
Ndish-) comma sweet()	PUNPNPPP
Ndish-) comma unknown1	XPPPIPPP
Ndish-) comma unknown2	VPLPOPPP
Ndish-) line grain()	PLTPPPPP
Ndish-) line unknown3	NSPPPPPP
Ndish-) with #unit	MPPPPXMP
Ndish-) with bean()	PLVPOPPP
Ndish-) with chatter	ZNMOMOOO
Ndish-) with cheese()	PNRPPPPP
Ndish-) with fat()	PSMPPPPP
Ndish-) with fish()	PJRPTPPP
Ndish-) with fish(-	PMUPOPPP
Ndish-) with food2	NRUPLPPP
Ndish-) with meat()	ONTPPPPP
Ndish-) with nut(-	PKUPPPPP
Ndish-) with snack()	PTMPPPPP
Ndish-) with soup()	PKUPPPPP
Ndish-) with vegetable(-	PULPPPPP
Ndish--  dish--	OVNPNPOP
Ndish-- and dish-)	PNPPSPPP
Ndrink()  chatter	SPOPNPPP
Ndrink()  detail	PLLOYPPP
Ndrink()  drink(-	PIOPXPPP
Ndrink()  fruit()	PLUPPPPP
Ndrink()  meat()	PKOPVPPP
Ndrink()  snack()	PMPPTPPP
Ndrink()  unknown2	WPOPKPPP
Ndrink-)  #02	SPPPSPJP
Ndrink-)  drink()	PLMPWPPP
Ndrink-)  sweet()	OTRPKPPP
Ndrink-)  sweet(-	PMNPVPPP
Ndrink-) and a	TPPPPLPP
Ndrink-) comma drink()	PLWPNPPP
Negg()  #01	OPPPPKVP
Negg()  #exact	SPPPPSIP
Negg()  #w0	PPOPUQLP
Negg()  #w1	MPPPPPTP
Negg()  cafe()	PMUPNPPP
Negg()  cafe(-	PVOPKPPP
Negg()  detail	MMUPRPPP
Negg()  egg(-	PLLPXPPP
Negg()  grain()	PNUPNPPP
Negg()  measure	ORQPOPMQ
Negg()  meat()	SRSPGPPP
Negg() comma detail	ROQPOPPP
Negg() comma vegetable()	PTMPOPPP
Negg() with cheese()	PONPSPPP
Negg() with cured()	PRNPOPPP
Negg() with detail	RLMPUPPP
Negg() with sauce(-	PMUPNPPP
Negg() with vegetable()	PLQPTPPP
Negg(-  egg-)	RNOPSOPP
Negg-)  bread()	OTOPMPPP
Negg-)  cured()	PQRPMPPP
Negg-)  detail	SQLPQPPP
Negg-)  dish()	PUPPLPPP
Negg-)  food3	UPNPLPPP
Negg-)  vegetable()	PTRPJPPP
Negg-) and detail	PMPPSPPP
Negg-) comma unknown2	TPNPOPPP
Negg-) with a	MPPPPTPP
Negg-) with bread()	OSMPPPPP
Negg-) with cheese()	PULPOPPP
Negg-) with vegetable()	QTJPQPPP
Nenergy  #exact	UPPPPKPP
Nenergy  chatter	ULPPPPPP
Nenergy  dish(-	VJPPPPPP
Nenergy  unknown3	ULPPPPPP
Nenergy comma #exact	SPPPPNPP
Nfat()  chatter	TPPPMPPP
Nfat()  food2	RQTPHPPP
Nfat()  measure	OPPPSSLP
Nfat()  sugar(-	PVOPLPPP
Nfat() and food2	PSPPNPPP
Nfat() comma detail	PPVPKPPP
Nfat-)  measure	PTPPLORP
Nfish()  #exact	OPPPOOUN
Nfish()  #w2	POPPUONP
Nfish()  bean()	OVQPJPPP
Nfish()  bread()	PTOPNPPP
Nfish()  chatter	NOPPTPPP
Nfish()  detail	RRTNJPPP
Nfish()  dish()	PMMPVPPP
Nfish()  dish(-	PLOPVPPP
Nfish()  egg()	PTMPOPPP
Nfish()  fish()	OOUPNPPP
Nfish()  grain()	PTRPKPPP
Nfish()  measure	PPOPVMOP
Nfish()  meat()	PPTPMPPP
Nfish()  potato()	PSPPLPPP
Nfish()  sauce()	PPKPUPPP
Nfish()  snack()	PMPPTPPP
Nfish()  unknown3	LOQPUPPP
Nfish()  vegetable(-	PSMPPPPP
Nfish() and sauce(-	PLPPUPPP
Nfish() and vegetable()	PJSPTPPP
Nfish() comma detail	LQUPNPPP
Nfish() comma unknown2	LPUPPPPP
Nfish() with bread()	OPMPTPPP
Nfish() with grain()	OTMPPPPP
Nfish() with sauce()	PROPPPPP
Nfish() with spice()	POLPUPPP
Nfish(-  fish-)	PKOPWPPP
Nfish-)  dish(-	PUNPMPPP
Nfish-)  potato()	PXOPKPPP
Nfish-)  vegetable()	PYNPIPPP
Nfish-) comma fish()	PKVPOPPP
Nfish-) comma snack()	PJVPPPPP
Nfish-) with bean()	PSMPPPPP
Nfish-) with grain()	PTMPOPPP
Nfish-) with grain(-	PSMPPPPP
Nfish-) with vegetable()	PUKPPPPP
Nfood1  a	LPPPSQPP
Nfood1  chatter	LOOPWPPP
Nfood1  cheese()	QOKPUPPP
Nfood1  detail	QLNPWPPP
Nfood1  food1	KOOPXPPP
Nfood1  food2	PMNOXPPP
Nfood1  food3	NOUPPPPP
Nfood1  grain()	RNNPRQOP
Nfood1  measure	UOOPRMPO
Nfood1  unknown2	LPPPVPPP
Nfood1  unknown3	LROPTPPP
Nfood1 and detail	NNTPPPPP
Nfood1 comma food3	OONPUPPP
Nfood1 with bean(-	PMSPPPPP
Nfood1 with chatter	TPNPPPPP
Nfood1 with grain()	OMUPOPPP
Nfood2  #w1	PPPPTNNP
Nfood2  bread(-	PVOPLPPP
Nfood2  chatter	NONPVPPP
Nfood2  food2	JQNOZPOP
Nfood2  food3	NOPPUPPP
Nfood2  fruit()	SMOPSPPP
Nfood2  grain()	MOQPTPPP
Nfood2  measure	QQNPVMOO
Nfood2  meat()	MQQPQPPP
Nfood2  milk()	PPLPTPPP
Nfood2  milk(-	PUMPOPPP
Nfood2  potato(-	PTPPLPPP
Nfood2  sauce()	ORUPJPPP
Nfood2  sweet()	NQLPVPPP
Nfood2  sweet(-	PNOPTPPP
Nfood2  unknown2	LOOPWPPP
Nfood2  unknown3	IRTPRPPP
Nfood2 and chatter	KPPPVPPP
Nfood2 and vegetable()	RLOPTPPP
Nfood2 colon food3	OPTPMPPP
Nfood2 comma #02	RPPPPKRP
Nfood2 comma #unit	PPPPPPVK
Nfood2 comma chatter	KPRPUPPP
Nfood2 comma detail	NPOOUPPP
Nfood2 comma food1	LPSPRPPP
Nfood2 comma unknown2	LRRPPPPP
Nfood2 comma vegetable()	PMOPTPPP
Nfood2 stop detail	KOOPWPPP
Nfood2 with cheese()	POLPTPPP
Nfood2 with food2	MONPWPPP
Nfood2 with food3	MOVPOPPP
Nfood2 with fruit()	PLOPUPPP
Nfood3  #01	PPPPRTKP
Nfood3  #05	NPPPTPOO
Nfood3  #unit	SOPPOLUO
Nfood3  #w2	PNPPVMOP
Nfood3  bean()	POMPUPPP
Nfood3  cafe(-	PJPPVPPP
Nfood3  cured()	RKNSRPPP
Nfood3  detail	RMNOUPPP
Nfood3  dish()	TJPPRPPP
Nfood3  dish(-	NLQPUPPP
Nfood3  drink(-	PVPPJPPP
Nfood3  fat()	PVNPLPPP
Nfood3  fish()	RORPMPPP
Nfood3  food2	NNNPWPPP
Nfood3  food3	PPHO[OOO
Nfood3  measure	ROPPSQLO
Nfood3  nut()	QMWPKPPP
Nfood3  potato()	PRMPRPPP
Nfood3  sauce()	OMPSQPPP
Nfood3  sweet()	POLPVPPP
Nfood3  unknown3	KNOPZPPP
Nfood3  vegetable()	ORWPHPPP
Nfood3  vegetable(-	PSOPNPPP
Nfood3 colon #01	OPPPULOP
Nfood3 comma meat()	POVPLPPP
Nfood3 with drink(-	PJVPPPPP
Nfruit()  #01size	PPPPONSP
Nfruit()  #02	SPPPMOSP
Nfruit()  #exact	LPPPNUSN
Nfruit()  #unit	RPPPOULO
Nfruit()  alcohol()	RLLPVPPP
Nfruit()  alcohol(-	PMPPSPPP
Nfruit()  bread()	PKOPVPPP
Nfruit()  cheese()	PRRPLPPP
Nfruit()  cheese(-	PUPPKPPP
Nfruit()  detail	XPKPNPPP
Nfruit()  dish()	PLPPTPPP
Nfruit()  drink()	ONIPZPPP
Nfruit()  food2	ONNPVPPP
Nfruit()  food3	OSJPVPOP
Nfruit()  measure	PPQPSOLQ
Nfruit()  nut(-	PUMPOPPP
Nfruit()  sauce()	PLFP^PPP
Nfruit()  shake(-	PMNPVPPP
Nfruit()  spice()	PMMPWPPP
Nfruit()  sugar()	PNLPWPPP
Nfruit()  sugar(-	PTOPMPPP
Nfruit()  sweet()	NNKPYPPP
Nfruit()  sweet(-	ONRPSPPP
Nfruit()  unknown1	UPOPMPOP
Nfruit()  unknown3	PQNPQPPP
Nfruit()  yogurt()	PVNPLPPP
Nfruit() and chatter	VPOPLPPP
Nfruit() and fruit()	RKPPTPPP
Nfruit() and sauce()	QSPPMPPP
Nfruit() and spice()	PMNPUPPP
Nfruit() and unknown3	UNOPOPPP
Nfruit() colon #01	MPPPONVP
Nfruit() colon food3	PPLPTPPP
Nfruit() comma chatter	[PIPMPPP
Nfruit() comma detail	VOTPGPPP
Nfruit() comma food1	XOOPLPPP
Nfruit() comma food2	UOUPGPPP
Nfruit() comma fruit()	UQKPOPPP
Nfruit() comma measure	ROMPNQWL
Nfruit() comma unknown2	XPJPOPPP
Nfruit() with drink()	OOUPMPPP
Nfruit() with fruit()	UQKPOPPP
Nfruit() with spice()	OULPOPPP
Nfruit-)  drink(-	PUOPLPPP
Ngrain()  #exact	SPPPONLT
Ngrain()  #w0	OPQPRKUM
Ngrain()  bean()	PUOPLPPP
Ngrain()  bread()	OKNPXPPP
Ngrain()  chatter	[NPPHPPP
Ngrain()  detail	PRRPLPPP
Ngrain()  dish()	OSRPLPPP
Ngrain()  dish(-	PTNPNPPP
Ngrain()  egg()	PSPPMPPP
Ngrain()  fish()	PSSPJPPP
Ngrain()  food3	QSQPKPPP
Ngrain()  grain()	NMIPZRPP
Ngrain()  measure	MPQPROOQ
Ngrain()  milk()	PMLPXPPP
Ngrain()  potato()	PTOPMPPP
Ngrain()  sauce()	PWTPEPPP
Ngrain()  sauce(-	PTOPNPPP
Ngrain()  soup(-	PUPPLPPP
Ngrain()  unknown2	XNOPLPPP
Ngrain()  unknown3	RTPPKPPP
Ngrain()  vegetable()	O[MPIPPP
Ngrain() and food2	OSSPLPPP
Ngrain() comma detail	POTPMPPP
Ngrain() stop measure	PPNPPNMV
Ngrain() with fish(-	PLTPPPPP
Ngrain() with grain()	PNSPOPPP
Ngrain(-  grain-)	OOLOVROO
Ngrain-)  #01	PPPPPKUP
Ngrain-)  #unit	PPPPPMVN
Ngrain-)  cured()	PMLPWPPP
Ngrain-)  meat()	PVKPOPPP
Ngrain-)  meat(-	PRQPMPPP
Ngrain-) and meat()	PTPPLPPP
Ngrain-) comma #unit	PPPPPQKU
Ngrain-) comma detail	MPSPQPPP
Ngrain-) with sauce(-	POMPTPPP
Ngrain-) with vegetable()	PMMPWPPP
Nmeasure  #03	PPOPVNMP
Nmeasure  #w0	RPPPPLSP
Nmeasure  #w1	UPPPPNMP
Nmeasure  bread()	LSPRQPPP
Nmeasure  cheese()	VLOOPPPP
Nmeasure  dish(-	NLVPQPPP
Nmeasure  drink()	OUOPMPPP
Nmeasure  food3	KXPPMPPP
Nmeasure  grain()	NMPOOQSS
Nmeasure  measure	PPOOMOST
Nmeasure  sauce()	MTUPKPPP
Nmeasure  sauce(-	PWNPLPPP
Nmeasure  snack()	QSSPJPPP
Nmeasure  spice()	PUPPLPPP
Nmeasure  unknown3	NONPUPPP
Nmeasure comma detail	OPOPRPPP
Nmeasure with spice()	PLTPPPPP
Nmeat()  #05	OPPPNPTP
Nmeat()  #exact	OPPPONUO
Nmeat()  bean(-	PLOPUPPP
Nmeat()  cafe(-	PUNPNPPP
Nmeat()  cheese()	POQPQPPP
Nmeat()  dish()	QMIPYPPP
Nmeat()  fish()	PPTPLPPP
Nmeat()  grain(-	PTSPJPPP
Nmeat()  measure	OOSORNQO
Nmeat()  meat()	POLPUPPP
Nmeat()  sandwich()	PMNPUPPP
Nmeat()  sandwich(-	PKOPVPPP
Nmeat()  sauce()	RPJPTPPP
Nmeat()  soup()	PJMPZPPP
Nmeat()  unknown3	KOTOSPPP
Nmeat() and chatter	VOLPOPPP
Nmeat() and cheese()	PLPPTPPP
Nmeat() and dish(-	PLRPSPPP
Nmeat() and food2	MMSOUOOO
Nmeat() and meat()	PNLPVPPP
Nmeat() and vegetable()	PLNPWPPP
Nmeat() and vegetable(-	PWNPLPPP
Nmeat() comma detail	OPJQWPPP
Nmeat() comma food2	OOUPNPPP
Nmeat() comma food3	OPWPKPPP
Nmeat() comma grain()	PUKPPPPP
Nmeat() comma measure	SPNPOTNO
Nmeat() comma unknown1	TPPPMPPP
Nmeat() with food3	OMVPOPPP
Nmeat() with potato()	PNNPUPPP
Nmeat() with vegetable()	OTKPSPPP
Nmeat-)  #02	OPPPNG\\P
Nmeat-)  #03	QPPPOMSP
Nmeat-)  #unit	PPPPPKVP
Nmeat-)  #w0	OPPPNOWM
Nmeat-)  detail	NQYPIPPP
Nmeat-)  food1	KROPTPPP
Nmeat-)  food2	NNPPVPOP
Nmeat-)  food3	NSOPPPPP
Nmeat-)  measure	OPOPUONP
Nmeat-)  potato(-	PTOPNPPP
Nmeat-)  seller	LPPPTPPP
Nmeat-)  unknown1	VPOPKPPP
Nmeat-)  unknown3	JQRPSPPP
Nmeat-)  vegetable()	P[OPFPPP
Nmeat-)  vegetable(-	PXOPJPPP
Nmeat-) comma chatter	NPWPLPPP
Nmeat-) comma detail	OPVOLPPP
Nmeat-) comma meat()	PMKPYPPP
Nmeat-) comma unknown1	UPPPLPPP
Nmeat-) comma vegetable(-	PKQPTPPP
Nmeat-) with a	LPPPOUPP
Nmeat-) with potato()	PSLPRPPP
Nmeat-) with spice()	PLTPPPPP
Nmeat-) with vegetable(-	PTMPPPPP
Nmilk()  cafe(-	PMPPSPPP
Nmilk()  chatter	VPPPKPPP
Nmilk()  drink()	PPKPUPPP
Nmilk()  fruit()	PUQPKPPP
Nmilk() and sugar()	SKRQOPPP
Nmilk() comma detail	PPSPMPPP
Nmilk-)  #exact	PPPPPMSP
Nmilk-)  cafe()	PHOPYPPP
Nmilk-)  cafe(-	PMOPTPPP
Nmilk-)  sugar()	PWMPLPPP
Nmilk-) and sugar(-	PUKPPPPP
Nmilk-) colon detail	OPMPUPPP
Nmilk-) comma detail	TQPPLPPP
Nnut()  #03	PPPPOOTP
Nnut()  bread()	PMLPWPPP
Nnut()  dish()	PMMPVPPP
Nnut()  dish(-	PLOPUPPP
Nnut()  food2	OOKPXPPP
Nnut()  fruit()	OSSPKPPP
Nnut()  sauce()	POIPYPPP
Nnut()  sauce(-	OMNPXPPP
Nnut()  sweet()	OLLPYPPP
Nnut()  sweet(-	PKRPSPPP
Nnut()  vegetable()	PKNPWPPP
Nnut() and sugar()	PNQPQPPP
Nnut() comma chatter	MPUPOPPP
Nnut() comma nut(-	PLUPOPPP
Nnut() comma sweet()	POLPUPPP
Nnut(-  nut-)	QMKPXPPP
Nnut-)  #02	OPPPWMNP
Nnut-)  cafe(-	PSPPMPPP
Nnut-)  detail	QPRPNPPP
Nnut-)  food2	NPMPVPPP
Nnut-)  nut()	PMWPMPPP
Nnut-)  sweet()	POLPUPPP
Nnut-)  sweet(-	PMPPSPPP
Nnut-)  unknown3	MSSPMPPP
Nnut-) and fruit()	PROPPPPP
Nnut-) comma chatter	SPSPJPPP
Nnut-) comma detail	PPLPUPPP
Nnut-) comma unknown1	KPPPVPPP
Nnut-) with nut()	PLOPUPPP
Npotato()  bean(-	PSLPQPPP
Npotato()  dish()	PKPPUPPP
Npotato()  energy	PPPPPPLT
Npotato()  sauce()	PTPPMPPP
Npotato()  soup(-	PLPPUPPP
Npotato() line dish()	PUKPPPPP
Npotato-)  #01	TPPPPRKP
Npotato-)  bean()	PSPPNPPP
Npotato-)  dish(-	PXMPKPPP
Npotato-) comma detail	RPEPZPPP
Npotato-) comma dish(-	PSMPPPPP
Npowder()  detail	NNOPVPPP
Npowder-)  #exact	PPPPPTLP
Npowder-) colon food3	OOJPYPPP
Nsandwich()  bread()	PMKPXPPP
Nsandwich()  bread(-	PNUPMPPP
Nsandwich()  cafe()	PVPPJPPP
Nsandwich()  cured()	POTPMPPP
Nsandwich()  cured(-	PLWPMPPP
Nsandwich()  detail	URPPJPPP
Nsandwich()  drink(-	PTPPLPPP
Nsandwich()  food3	VMNPOPPP
Nsandwich()  measure	PPRPKVMP
Nsandwich()  meat()	PRWPGPPP
Nsandwich()  potato(-	PVOPLPOP
Nsandwich()  snack()	OQOPQPPP
Nsandwich()  unknown3	ONTRLPPP
Nsandwich() and drink(-	PUPPLPPP
Nsandwich() and potato()	PSPPNPPP
Nsandwich() comma detail	OPNPSPPP
Nsandwich() comma potato(-	PMSPPPPP
Nsandwich() with bean(-	PKVPPPPP
Nsandwich() with bread(-	PPJPVPPP
Nsandwich() with detail	RNMPTPPP
Nsandwich() with food2	QQKPTPPP
Nsandwich() with food3	ONVPNPPP
Nsandwich() with meat()	PKWPOPPP
Nsandwich() with sauce(-	PNOPSPPP
Nsandwich() with vegetable()	TKSPOPPP
Nsandwich-)  cafe(-	PVPPKPPP
Nsandwich-)  cured()	PMUPNPPP
Nsandwich-)  egg()	PMTPOPPP
Nsandwich-)  food2	ROLPRPPP
Nsandwich-)  food3	PNWPLPPP
Nsandwich-)  fruit()	O[KPKPPP
Nsandwich-)  measure	SPOPPUJP
Nsandwich-)  unknown1	PPTPLPPP
Nsandwich-)  unknown2	UPOPLPPP
Nsandwich-) comma #w0	NPPPOPVN
Nsandwich-) with a	UPPPNNPP
Nsandwich-) with bread()	POVPMPPP
Nsandwich-) with bread(-	PPUPKPPP
Nsandwich-) with dish()	PNSPPPPP
Nsandwich-) with meat(-	PNRPPPPP
Nsandwich-) with nut()	OLWPOOPP
Nsandwich-) with sauce()	OJYPOPPP
Nsandwich-) with vegetable()	OOSPOPPP
Nsandwich--  sandwich-)	ONMPWPPP
Nsauce()  #01	PPPPPTLP
Nsauce()  chatter	QPOPPPPP
Nsauce()  cheese()	PPUPKPPP
Nsauce()  detail	ROLPTPPP
Nsauce()  fish()	ONMPVPPP
Nsauce()  food2	UOOPMPPP
Nsauce()  food3	MPMPVPPP
Nsauce()  fruit()	PTPPLPPP
Nsauce()  grain()	PLMPWPPP
Nsauce()  meat()	PRIPUPPP
Nsauce()  meat(-	PMMPVPPP
Nsauce()  milk(-	PLUPOPPP
Nsauce()  soup()	PPMPSPPP
Nsauce()  unknown3	QNLPVPPP
Nsauce()  vegetable(-	PVOPKPPP
Nsauce() and aunit	JPPPPVPP
Nsauce() and sugar()	PTLRNPPP
Nsauce() comma #unit	TPPPPOKR
Nsauce() comma detail	ROJPUPPP
Nsauce() comma sauce(-	PJPPVPPP
Nsauce() line dish()	PSMPPPPP
Nsauce() with a	NPPPNUPP
Nsauce() with dish(-	PTLPPPPP
Nsauce() with grain()	PUJPRPPP
Nsauce-)  #unit	PPPPPSJT
Nsauce-)  bread()	PLOPUPPP
Nsauce-)  cheese()	PTPPLPPP
Nsauce-)  unknown3	ISPPUPPP
Nsauce-) and sauce(-	PLSPQPPP
Nsauce-) and vegetable()	PLMPWPPP
Nsauce-) comma #unit	OPPPPMLX
Nsauce-) comma chatter	MPUPOPPP
Nsauce-) comma grain(-	PUKPPPPP
Nsauce-) with a	UPPPOLPP
Nseller  #02	OPPPTONP
Nseller  #04	NOPPVONP
Nseller  #05	MPPPUPOP
Nseller  #unit	NPPPVPMP
Nseller  #w0	NPPPSLTP
Nseller  #w3	OOPPUOOP
Nseller  cafe(-	PLPPUPPP
Nseller  chatter	HNPPZPPP
Nseller  detail	LLJP_PPP
Nseller  dish(-	OLNPWPPP
Nseller  food1	LNPPVPPP
Nseller  food2	LNNPYPPP
Nseller  food3	LKPPZPOP
Nseller  measure	KNOP]QKP
Nseller  meat()	NPNPTPPP
Nseller  meat(-	PNMPUPPP
Nseller  sandwich(-	PLOPVPPP
Nseller  sauce(-	PKPPVPPP
Nseller  sweet(-	PKOPVPPP
Nseller  unknown1	HPPPYPPP
Nseller  unknown2	JPPPVPPP
Nseller  unknown3	JNOPZPPP
Nseller  vegetable(-	PJPPWPPP
Nshake()  detail	LPRPSPPP
Nshake()  fruit()	POTPMPPP
Nshake() comma detail	OPJPVPPP
Nshake() with fruit()	PMTPOPPP
Nshake-)  cafe(-	PJVPPPPP
Nshake-)  food2	RPTPJPPP
Nshake-)  sweet()	PPWPIPPP
Nshake-) comma detail	OPNPSPPP
Nsnack()  chatter	VROPIPPP
Nsnack()  sauce(-	OMQUNPPP
Nsnack()  snack(-	PKRPSPPP
Nsnack()  soup(-	PMUPNPPP
Nsnack()  sweet()	NQUPLPPP
Nsnack()  sweet(-	NXOPLPPP
Nsnack()  yogurt()	PUOPLPPP
Nsnack() and cheese()	PTPPLPPP
Nsnack() with cheese()	NWMPOPPP
Nsnack(-  snack-)	OPTPNPPP
Nsnack-)  chatter	XPOPJPPP
Nsnack-)  drink()	PUOPLPPP
Nsnack-)  measure	QORPMNTP
Nsnack-)  snack(-	PKQPUPPP
Nsnack-)  sugar()	PMLPWPPP
Nsnack-) with nut(-	PSNPPPPP
Nsoup()  #02	TPPPPPLP
Nsoup()  #unit	PPPPPUMO
Nsoup()  bean()	PSRPKPPP
Nsoup()  chatter	YPOPHPPP
Nsoup()  detail	RRSPIPPP
Nsoup()  grain()	STQPIPOP
Nsoup()  measure	QPQPJQTP
Nsoup()  meat()	PQVPIPPP
Nsoup()  soup()	XRNRFPPP
Nsoup()  unknown1	VPOPLPPP
Nsoup()  unknown3	RRRTFPPP
Nsoup()  vegetable()	PURPIPPP
Nsoup() comma chatter	TPOPMPPP
Nsoup() comma soup(-	PIXPOPPP
Nsoup() with detail	SKSPPPPP
Nsoup() with dish(-	PMTPOPPP
Nsoup() with fish()	PKVPOPPP
Nsoup() with measure	NPOPOTPP
Nsoup() with soup(-	PTLPPPPP
Nsoup() with spice()	SLRPOPPP
Nsoup() with unknown3	MWMPOPPP
Nsoup(-  soup--	OONOWOOO
Nsoup-)  #01	PPPPPXHP
Nsoup-)  #02	PPSPOSKP
Nsoup-)  #w0	QPLPPUPN
Nsoup-)  bread()	PUPPKPPP
Nsoup-)  chatter	TOUPIPPP
Nsoup-)  detail	RPQPMPPP
Nsoup-)  dish()	PMWPLPPP
Nsoup-)  food3	TOPPNPPP
Nsoup-)  grain()	PPSPKPSP
Nsoup-)  measure	RPRPJNTP
Nsoup-)  meat(-	PKVPOPPP
Nsoup-)  soup()	OKOPWPPP
Nsoup-)  unknown3	XMQPJPPP
Nsoup-) and aunit	VPPPPJPP
Nsoup-) comma chatter	VPNPMPPP
Nsoup-) comma detail	RPJPTPPP
Nsoup-) comma grain()	NNTPOPPP
Nsoup-) comma unknown1	SPPPMPPP
Nsoup-) with bean()	PKVPOPPP
Nsoup-) with dish()	PLTPPPPP
Nsoup-) with fish(-	PLUPPPPP
Nsoup-) with meat(-	PLUPPPPP
Nsoup-) with soup()	NNVPOPPP
Nsoup-) with sweet()	PJVPPPPP
Nsoup-) with unknown3	UOMPPPPP
Nsoup-) with vegetable()	PLUPPPPP
Nspice()  cafe()	PNPPSPPP
Nspice()  cafe(-	PKPPVPPP
Nspice()  drink()	PMOPUPPP
Nspice()  grain()	PMNPUPPP
Nspice()  measure	PPKPWPMR
Nspice()  meat()	QNEP\\PPP
Nspice()  sauce()	PMGP\\PPP
Nspice() and aunit	VOPPPKOP
Nspice() comma #02	UPPPPKPP
Nspice-)  cafe()	PLPPTPPP
Nsugar()  #02	OPPPPQLT
Nsugar()  bread()	PKPPUPPP
Nsugar()  fat()	PKNPWPPP
Nsugar()  food2	PNNPUPPP
Nsugar()  measure	QPOPLNVO
Nsugar()  sauce()	PKLPYPPP
Nsugar() and sugar()	PLPPTPPP
Nsugar() and sugar(-	PLOPUPPP
Nsugar() and sweet()	OVPPKPPP
Nsugar() with a	LPPPWMPP
Nsugar() with detail	OVLPOPPP
Nsugar() with sweet()	UONPNPPP
Nsugar-)  cafe(-	PKPPUPPP
Nsugar-)  detail	QOLPTPPP
Nsugar-)  food3	RTLPNPPP
Nsweet()  #0/001	UOPPLPOP
Nsweet()  #01	OPPPOKWP
Nsweet()  #unit	OPPPNJZO
Nsweet()  #w1	SPOPNOPP
Nsweet()  #w2	OONPNPWP
Nsweet()  bread()	PNMPUPPP
Nsweet()  cafe(-	PMOPTPPP
Nsweet()  chatter	VOOPMPPP
Nsweet()  detail	UOMPPPPP
Nsweet()  egg(-	PKWPNPPP
Nsweet()  food2	QNMPUPPP
Nsweet()  fruit()	PJWPPPPP
Nsweet()  milk()	PWLPNPPP
Nsweet()  sugar()	PSQPLPPP
Nsweet()  sweet()	SKVPMPPP
Nsweet()  sweet(-	PIQPVPPP
Nsweet()  unknown1	VPPPKPPP
Nsweet()  yogurt()	PLPPTPPP
Nsweet() and cafe()	PTPPMPPP
Nsweet() and cafe(-	PTPPLPPP
Nsweet() and detail	MSKPVPPP
Nsweet() and food3	SNNPQPPP
Nsweet() and spice()	PPMPTPPP
Nsweet() and vegetable()	PULPOPPP
Nsweet() comma chatter	LOPPUPPP
Nsweet() comma detail	QOGP[PPP
Nsweet() comma food2	QOTPLPPP
Nsweet() comma measure	SORPNMRO
Nsweet() comma nut()	PKSPRPPP
Nsweet() comma sugar(-	SLRPOPPP
Nsweet() comma sweet(-	PNUPMPPP
Nsweet() comma unknown2	UPMPOPPP
Nsweet() with a	TPPPONPP
Nsweet() with food2	WMRPLPPP
Nsweet() with fruit()	RSLPOPPP
Nsweet() with sugar()	NPSPOPPP
Nsweet() with sweet()	NROPQPPP
Nsweet() with sweet(-	PJYPNPPP
Nsweet(-  sweet--	OONOXOOO
Nsweet(- and sweet-)	RMNOVOOO
Nsweet-)  #01	MPPPOMWP
Nsweet-)  #02	WPPPQMKP
Nsweet-)  #unit	PPPPPJXO
Nsweet-)  bean(-	PMUPNPPP
Nsweet-)  chatter	ZQNPHPPP
Nsweet-)  detail	SQPPNPPP
Nsweet-)  fat()	PSOPNPPP
Nsweet-)  food1	ZPPPGPPP
Nsweet-)  food2	UOOPNPPP
Nsweet-)  food3	UNSPJPPP
Nsweet-)  measure	MOSPRPNP
Nsweet-)  nut()	PJYPNPPP
Nsweet-)  potato()	PIRPUPPP
Nsweet-)  sauce(-	PKOPVPPP
Nsweet-)  sugar()	PHOPYPPP
Nsweet-)  sugar(-	PKSPSPPP
Nsweet-)  sweet()	NKOPXPPP
Nsweet-)  sweet(-	QHWPQPPP
Nsweet-)  unknown3	\\ONPHPPP
Nsweet-) comma bread(-	PJVPPPPP
Nsweet-) comma cereal()	PNLPVPPP
Nsweet-) comma chatter	SPOPOPPP
Nsweet-) comma detail	PPTPLPPP
Nsweet-) comma fruit()	PNRPPPPP
Nsweet-) comma measure	QPOPLPUO
Nsweet-) with bread()	RRMPNPPP
Nsweet-) with cafe(-	PSMPOPPP
Nsweet-) with food1	MTOPQPPP
Nsweet-) with fruit()	OHZPOPPP
Nsweet-) with sugar()	OSSPLPPP
Nsweet-) with sweet(-	PVJPPPPP
Nunknown1  #01	UPPPVJLP
Nunknown1  #02	RPPOTOLP
Nunknown1  #05	UOPPPOON
Nunknown1  #w2	SPPPPSKP
Nunknown1  a	WPPPPJPP
Nunknown1  bread()	LOMURPPP
Nunknown1  cafe()	SOPNQPPP
Nunknown1  chatter	KOPTTPOO
Nunknown1  cheese()	MOMVQPPP
Nunknown1  cheese(-	PPLTPPPP
Nunknown1  detail	MPLWPPPP
Nunknown1  drink(-	VLPOPPPP
Nunknown1  fat()	KNOVRPPP
Nunknown1  fish(-	PNMUPPPP
Nunknown1  food2	JNNYRPPP
Nunknown1  food3	JPNYPPPP
Nunknown1  fruit()	WMOMPPPP
Nunknown1  grain()	RLLTSPPP
Nunknown1  measure	QRORRLNP
Nunknown1  meat()	SPLQPPPP
Nunknown1  sauce()	LNNWQPPP
Nunknown1  sauce(-	NLM[OPPP
Nunknown1  snack()	TKNTPPPP
Nunknown1  sugar()	NONSRPPP
Nunknown1  sugar(-	OMOUPPPP
Nunknown1  unknown3	JOPWPPPP
Nunknown1  vegetable()	RMMTPPPP
Nunknown1  vegetable(-	PMNUPPPP
Nunknown1 comma vegetable()	WMMPPPPP
Nunknown1 stop #01	QPPPTMOP
Nunknown2  #02	TPPPPOMP
Nunknown2  #03	SPPPTNLP
Nunknown2  bread()	NTLPSPPP
Nunknown2  chatter	JQOSTPPP
Nunknown2  cheese()	NOOUOPPP
Nunknown2  detail	PQLOUPPP
Nunknown2  drink()	RPKOUPPP
Nunknown2  energy	XPPPPPLM
Nunknown2  fish()	KPSROPPP
Nunknown2  food2	LRQRPPPP
Nunknown2  grain()	RMNTPPOP
Nunknown2  potato()	RLOSPQOP
Nunknown2  sauce()	LMRTRPPP
Nunknown2  snack()	SLPPRPPP
Nunknown2  spice()	QOLRRPPP
Nunknown2  sweet(-	VKPPPPPP
Nunknown2  unknown2	POOPTPPP
Nunknown2  vegetable()	SMMRRPPP
Nunknown2 and cheese()	SOOPOPPP
Nunknown2 and unknown2	LPNPWPPP
Nunknown2 and vegetable()	SMOPPPPP
Nunknown2 comma a	MPPPPSPP
Nunknown2 comma detail	TLPPPPPP
Nunknown2 stop #02	NPPPPRPP
Nunknown2 stop detail	SNPPPPPP
Nunknown2 with a	JPPPPVPP
Nunknown2 with detail	NLVPOPPP
Nunknown2 with food3	MMXPOPPP
Nunknown2 with fruit()	PLTPPPPP
Nunknown2 with nut(-	PKUPPPPP
Nunknown2 with unknown2	MPOPTPPP
Nunknown3  #03	SPPPTLNP
Nunknown3  #04	WOPPOMNP
Nunknown3  #w1	VPPPPLNP
Nunknown3  #w3	UOPPNLRP
Nunknown3  bread()	RUKPNPPP
Nunknown3  cheese()	QMLPVPPP
Nunknown3  detail	OMPRRPPP
Nunknown3  dish(-	QJRPSPPP
Nunknown3  drink()	OKOSSPPP
Nunknown3  egg()	MSKPTPPP
Nunknown3  fish()	NOUPOPPP
Nunknown3  food3	RLHO\\OOO
Nunknown3  measure	NOQPTPNO
Nunknown3  nut(-	SKNPSPPP
Nunknown3  sandwich()	PUPPKPPP
Nunknown3  sandwich(-	TPMPOPPP
Nunknown3  sauce()	LMTRQPPP
Nunknown3  sauce(-	PVMPNPPP
Nunknown3  snack()	TKQPQPPP
Nunknown3  soup()	KPPOVPPP
Nunknown3  sugar()	MNLOZPPP
Nunknown3  sweet()	OQMPSPPP
Nunknown3  unknown1	JPSPTPPP
Nunknown3  unknown3	NMPQVPPP
Nunknown3 colon food3	OPWPKPPP
Nunknown3 comma dish(-	PTOPNPPP
Nunknown3 comma measure	MPOPPPOV
Nunknown3 with alcohol()	WKOPPPPP
Nunknown3 with unknown3	UMOPPPPP
Nvegetable()  #exact	MPPPONQU
Nvegetable()  #unit	OPOPOWKP
Nvegetable()  #w0	OSMPNWKQ
Nvegetable()  #w1	WPPPPNLP
Nvegetable()  bean()	PNWPLPPP
Nvegetable()  cafe()	NUOPNPPP
Nvegetable()  cafe(-	PTPPLPPP
Nvegetable()  cheese()	PJRPTPPP
Nvegetable()  detail	RVPPIPPP
Nvegetable()  dish()	PGPPYPPP
Nvegetable()  drink(-	PKPPVPPP
Nvegetable()  food3	MLOPYPPP
Nvegetable()  measure	OQNOXQIQ
Nvegetable()  meat()	PNUPMPPP
Nvegetable()  meat(-	PVRPIPPP
Nvegetable()  sandwich()	PNOPTPPP
Nvegetable()  sandwich(-	PLOPUPPP
Nvegetable()  sauce()	PQSPLPPP
Nvegetable()  sauce(-	PPUPLPPP
Nvegetable()  snack()	POUPLPPP
Nvegetable()  unknown1	TPOPNPPP
Nvegetable()  unknown2	RPSPLPPP
Nvegetable()  unknown3	LOTOSPOP
Nvegetable()  vegetable()	OLUPPPPP
Nvegetable() and a	MPPPPTPP
Nvegetable() and cheese()	PLRPSPPP
Nvegetable() and dish(-	PJPPVPPP
Nvegetable() and sauce(-	OMWPOPPP
Nvegetable() and vegetable()	OOQPSOOO
Nvegetable() comma #exact	PPPPPPJW
Nvegetable() comma cafe(-	PTLPPPPP
Nvegetable() comma food2	NOKPYPPP
Nvegetable() comma measure	QOQONTLR
Nvegetable() comma sauce()	OMSPRPPP
Nvegetable() comma sauce(-	PISSRPPP
Nvegetable() comma unknown2	IPYPOPPP
Nvegetable() comma unknown3	NNUPPPPP
Nvegetable() comma vegetable()	OSNPQPPP
Nvegetable() line sauce()	PLUPPPPP
Nvegetable() stop sauce(-	PMPPTPPP
Nvegetable() stop unknown1	MPPPTPPP
Nvegetable() with bread()	OIPPXPPP
Nvegetable() with chatter	KPVPOPPP
Nvegetable() with detail	OLVPOPPP
Nvegetable() with egg()	PLTPPPPP
Nvegetable() with fruit()	PNOPTPPP
Nvegetable() with sauce()	RSKPRPPP
Nvegetable() with spice()	PWLPMPPP
Nvegetable(-  vegetable-)	OQKPWPOP
Nvegetable-)  #01	PPPPPULP
Nvegetable-)  #02	PPPPPVJP
Nvegetable-)  #exact	NPPPOOUO
Nvegetable-)  #unit	PPPPPXIP
Nvegetable-)  alcohol()	PUOPMPPP
Nvegetable-)  chatter	XOOPJPPP
Nvegetable-)  detail	UVIPMPPP
Nvegetable-)  dish(-	PTNPNPPP
Nvegetable-)  food3	LORPTPPP
Nvegetable-)  fruit()	PUPPKPPP
Nvegetable-)  grain()	PSLPQPPP
Nvegetable-)  grain(-	PULPPPPP
Nvegetable-)  measure	OPPPNVNP
Nvegetable-)  meat()	PNLPVPPP
Nvegetable-)  potato()	PKOPVPPP
Nvegetable-)  sauce(-	PRMPQPPP
Nvegetable-)  unknown3	RTOPKPPP
Nvegetable-)  vegetable()	PTRPJPPP
Nvegetable-)  vegetable(-	PTOPNPPP
Nvegetable-)  yogurt()	PTOPMPPP
Nvegetable-) and bean()	PNOPTPPP
Nvegetable-) and soup(-	PLPPUPPP
Nvegetable-) comma chatter	LPXPMPPP
Nvegetable-) comma vegetable()	PKUPQPPP
Nvegetable-) with fat()	OSSPKPPP
Nvegetable-) with sauce()	OXMPLPPP
Nvegetable-) with spice()	PLTPPPPP
Nvegetable-) with vegetable()	PPKPUPPP
Nyogurt()  #05	IPPPVPQP
Nyogurt()  #exact	SPPPSQIP
Nyogurt()  #unit	PPPPPTJR
Nyogurt()  cafe()	PUPPKPPP
Nyogurt()  detail	KOMPZPPP
Nyogurt()  fruit()	PWNPKPPP
Nyogurt()  yogurt(-	PMTPOPPP
Nyogurt() with cereal()	PVKPOPPP
Nyogurt(-  yogurt-)	JTNPTPPP
Nyogurt-)  #02	PPPPPUKP
Nyogurt-)  #exact	PPPPPKVP
Nyogurt-)  fruit()	PFYPRPPP
Nyogurt-)  sweet()	PNWPKPPP
Nyogurt-) with detail	TQOPLPPP
O#0.02  food2	XMPPNOPP
O#0.02  food3	PMPPOOPV
O#0.02  fruit()	MOPPPUPP
O#0.02  unknown3	[LOOPNNO
O#0/00  chatter	WPQOOJPO
O#0/00  fruit()	OPOPOVNP
O#0/00  vegetable()	NOOPOXNO
O#0/00 ^ ^	MOOOONVS
O#0/000 ^ ^	VOOPNPOP
O#0/002  chatter	UNPPNPPP
O#00  chatter	TOPPOOPP
O#01  alcohol()	QPPPPUKP
O#01  bread()	OPPPOWJR
O#01  bread(-	NPPPO\\GP
O#01  chatter	[QPPOHNP
O#01  cheese()	TPPPPKRP
O#01  dish(-	NPPPQWKP
O#01  egg(-	OPPPPXJP
O#01  fat(-	PPPPPLTP
O#01  fish()	UPPPPPLP
O#01  food3	QPPPPMSP
O#01  fruit()	MOOPPZKP
O#01  fruit(-	PPPPOTMP
O#01  meat()	PPPPRLSP
O#01  milk(-	PPPPPKUP
O#01  soup(-	SPPPPITP
O#01  sweet()	MOPPOUPP
O#01  sweet(-	KOPPPYNP
O#01  unknown3	MPRPOSPP
O#01  vegetable()	NPPPPRPP
O#01 ^ ^	QPPPPMRQ
O#01 colon #04	TPPPPNOP
O#01 stop dish(-	SPPPPMPP
O#01 with chatter	UPPPPNLP
O#01size  bread()	PPOPOWKP
O#01size ^ ^	OPPPONTP
O#02  #0.003	MPPPPPTP
O#02  #02	MPPPOOVP
O#02  #unit	MPPPTNQP
O#02  alcohol(-	KNPPPXOP
O#02  bread()	OPOPN\`EP
O#02  bread(-	NOPPO[IP
O#02  cafe()	XPPPPHPP
O#02  cafe(-	QPPPPHXP
O#02  chatter	YOPPOHRO
O#02  cured(-	OPPPPZIP
O#02  detail	KOPPTUMP
O#02  dish()	LOOPP_GP
O#02  dish(-	LQPPPWMP
O#02  egg()	LQOPOXNP
O#02  egg(-	MXPPPQLP
O#02  energy	UPPPPKPP
O#02  fish(-	NPPPPSOP
O#02  food1	UNPPRIOS
O#02  grain()	OPPPPJXP
O#02  meat()	OPPPORPP
O#02  meat(-	NOPPPWMP
O#02  potato(-	OPPPPUMP
O#02  sandwich(-	UPPPPMPP
O#02  sauce()	PPPPOGZP
O#02  sauce(-	PPPPPLTP
O#02  snack()	IPPPOYOP
O#02  snack(-	QOPPNUMP
O#02  sweet()	LOPPOXNP
O#02  sweet(-	JOPPQ\\JP
O#02  unknown1	YPPPPESP
O#02  unknown2	SPPPOKTP
O#02  unknown3	YOQPPLKP
O#02  vegetable()	NOOPOOVP
O#02  yogurt(-	SPPPPKRP
O#02 ^ ^	POOPOMTR
O#02 colon #04	VRPPOMMP
O#02 stop cafe()	SPPPPONP
O#02 stop fruit()	SPPPPNOP
O#02 with unknown3	NPPPTOPP
O#02size ^ ^	OPOPNNVP
O#03  #03	MSPPPMSP
O#03  chatter	\\RPPNFOO
O#03  detail	JOPPRYMP
O#03  dish()	KNPPPYOP
O#03  fish()	LPPPPWMP
O#03  food1	WPPPPOKP
O#03  food2	NQSPSNNP
O#03  food3	VOPPOOMP
O#03  fruit()	OOPPNXMP
O#03  meat(-	LOPPPVPP
O#03  nut()	JOPPO^KP
O#03  seller	KOPPPVPP
O#03  snack()	NOPPOTOP
O#03  snack(-	NPPPOUOP
O#03  sweet(-	PNPPPSPP
O#03  unknown1	URPPPKOP
O#03  unknown3	UPPPPMOP
O#03  vegetable(-	MOPPOUPP
O#03 colon #04	WOPPPLOP
O#03 with unknown3	OPPPPPRP
O#03size  sweet()	NMOPPXPP
O#04  cafe()	LWPPPMPP
O#04  food1	XMPPPLPP
O#04  food2	KTPPPSOP
O#04  food3	TQOPPONO
O#04  fruit()	MNPPORUP
O#04  nut()	JNOPQXOP
O#04  snack()	MOPPPTPP
O#04  snack(-	MNPPPUPP
O#04  soup(-	NVPPPMPP
O#04  sugar()	MPVPNPOP
O#04  unknown3	YNOPMMQP
O#05  cafe(-	VLPPPOPO
O#05  food1	NRTPOOOO
O#05  unknown1	[LOPONON
O#05  unknown2	WNPPNOOO
O#05  unknown3	NPOPLTOT
O#exact  #03	SPPPPKRP
O#exact  alcohol()	PPPPPVJP
O#exact  bread(-	OPPPPROP
O#exact  cereal()	RPPPPVIP
O#exact  chatter	UPPPOHQT
O#exact  cheese()	OPPPP\\HO
O#exact  detail	ROPPSKSP
O#exact  egg()	SPPPPJTP
O#exact  food3	KPPPPZLP
O#exact  fruit()	LPPPPSRP
O#exact  grain()	RPPPPVHP
O#exact  meat()	NPOPOXLO
O#exact  shake(-	PPPPPTLP
O#exact  sugar()	XPPPQJMP
O#exact  sweet(-	OPPPOVNP
O#exact  unknown1	RPPPPGWQ
O#exact  unknown2	RPPPPJTP
O#exact  unknown3	ROPPNXKO
O#exact  vegetable()	LPPPOSSO
O#exact  yogurt()	OPPPPXIP
O#exact ^ ^	QOOOOKTT
O#exact comma #exact	JPPPOVQP
O#exact with chatter	OPPPPKTR
O#unit  #03	RPPPPMQP
O#unit  #04	UPPPPNNP
O#unit  #exact	OOPPPNVP
O#unit  #unit	PPPPPKUP
O#unit  alcohol()	QNPPPXJP
O#unit  bean()	OPOPPYJP
O#unit  bread()	OPOPO_DP
O#unit  bread(-	PPPPPWIP
O#unit  cafe()	OOMPPMWP
O#unit  cafe(-	PROPPHWP
O#unit  cereal(-	PNPPPUMP
O#unit  chatter	QPOPQJSR
O#unit  cheese(-	PPPPPVKP
O#unit  cured()	PPPPPWIP
O#unit  cured(-	OPPPPXJP
O#unit  detail	MRUPNOQO
O#unit  dish()	RNPPPSNO
O#unit  dish(-	QSPPPRLO
O#unit  drink()	SPPPPKSP
O#unit  drink(-	PPPPPKUP
O#unit  food1	PPPPPWJP
O#unit  food2	NQPPOYJP
O#unit  grain()	POPPPZIP
O#unit  grain(-	POPPPYHP
O#unit  meat(-	ROPPPUJP
O#unit  nut()	OOPPPWLP
O#unit  nut(-	OOPPPULP
O#unit  sauce(-	OMPPPNVP
O#unit  seller	MMPPPWPP
O#unit  soup()	OPPPPHZP
O#unit  spice(-	PWPPPHPP
O#unit  sugar()	OQOPOMUP
O#unit  sweet()	NTPPPQOP
O#unit  sweet(-	OPPPPVKP
O#unit  unknown1	OPSPOLTO
O#unit  unknown2	NOOPPWNO
O#unit  vegetable()	QNPPPKWP
O#unit ^ ^	QNOOOJUU
O#unit comma chatter	NPPPPMWO
O#unit line fruit()	PPPPPNSP
O#unit with chatter	UOPPOKRP
O#unit with sugar()	PPPPPNSP
O#w0  bread()	LONPO]LO
O#w0  bread(-	NPPPPXLO
O#w0  cafe()	VPPPPIRP
O#w0  cafe(-	SUPPOGRP
O#w0  chatter	PPOOOLTS
O#w0  detail	MPOPRUMO
O#w0  dish()	OOOPOXLO
O#w0  dish(-	MOOPO[LO
O#w0  drink()	VPNPPJRP
O#w0  egg()	OPMPPVOP
O#w0  food2	NPRPRQNO
O#w0  fruit()	NOMPO^JO
O#w0  grain()	PPYPOPIO
O#w0  meat()	OSPPTNNP
O#w0  potato()	NPNPOXMO
O#w0  sandwich()	NPPPPSPP
O#w0  sandwich(-	LPOPOXNP
O#w0  seller	MOPPPUPP
O#w0  sweet(-	LNPPO^KN
O#w0  unknown1	YPOPPKNP
O#w0  vegetable()	LOMPOYQO
O#w0 ^ ^	NOOOONTU
O#w0 stop #w0	RPOPONMT
O#w0 with chatter	OPOPOPOU
O#w1  alcohol()	KPPPPVOP
O#w1  chatter	XOOOOKPO
O#w1  detail	IPPPPXPP
O#w1  dish(-	MPOPOVNP
O#w1  egg(-	NPPPPUNP
O#w1  energy	NPPPSMRP
O#w1  fruit()	IOPPP\\MP
O#w1  measure	XOPPOMMP
O#w1  meat()	RPPPPKSP
O#w1  sweet()	KOOPPZNP
O#w1  vegetable()	RPPPPLSP
O#w1 comma chatter	WPPPPNMP
O#w1 with fat()	NPPPOOUP
O#w2  alcohol()	PKPPPUPP
O#w2  alcohol(-	MMPPPWPP
O#w2  bean()	ONPPOUOP
O#w2  bread()	NNPPNXOP
O#w2  chatter	UMOOOLUO
O#w2  cheese()	PVPPPJPP
O#w2  dish(-	MNPPOXOP
O#w2  egg()	LPNPOXOP
O#w2  egg(-	PTPPONOP
O#w2  energy	NOPPPLPW
O#w2  food3	SNOPSSKP
O#w2  fruit()	MNOPNZNP
O#w2  fruit(-	OOPPPSPP
O#w2  meat()	MOPPPUOP
O#w2  milk()	PWPPOLOP
O#w2  snack()	KMPPO[NP
O#w2  sweet()	VLPPOQOP
O#w2  sweet(-	PMPPPVNP
O#w2  unknown1	RSPPSJOP
O#w2  unknown2	OUPPPOOP
O#w2  vegetable()	XOPPPIPP
O#w2 ^ ^	QOOPNNVQ
O#w2 comma chatter	SPPPPLQP
O#w2 comma unknown1	UPPPPOMP
O#w2size  #w1	OPPPPOTP
O#w3  #w4	YOPPNMNP
O#w3  chatter	XNOONONO
O#w3  dish()	NOPPPTPP
O#w3  dish(-	MNPPPVPP
O#w3  fish(-	MNPPPVPP
O#w3  food2	PTPPPMPP
O#w3  fruit()	MOPPPTPP
O#w3  snack()	LPPPPVOP
O#w3  soup(-	PSPPRLOP
O#w3  sweet()	TOPPPMPP
O#w3  unknown3	KSPPNOVP
O#w4  nut()	MLPPPXPP
O#w5  chatter	PMOOOWOO
O#w5  food2	NTPPPNPP
O#w5  unknown1	VMPPOOOP
Oa  alcohol()	JOPPOZOP
Oa  bread()	LPOPQUOP
Oa  cafe()	LPPPOWOP
Oa  cafe(-	HOPPO\\OP
Oa  chatter	ROOOQJVO
Oa  cheese()	HPPPPXPP
Oa  cheese(-	KPPPPVOP
Oa  cured()	JPPPPVPP
Oa  dish()	VPPPPLOP
Oa  dish(-	WPPPOLOP
Oa  drink()	IPPPOXPP
Oa  drink(-	MPPPOTPP
Oa  egg()	IPPPPXPP
Oa  egg(-	IOPPO[OP
Oa  fat()	RTPPPKPP
Oa  fish()	SPPPPMPP
Oa  food1	XPPPOHQP
Oa  food2	QPPPPPPP
Oa  food3	LPPPQTPP
Oa  fruit()	MOOPOWOP
Oa  sandwich()	SPPPOOOP
Oa  seller	JPPPPVPP
Oa  shake(-	LPPPPTPP
Oa  snack()	JPPPOXPP
Oa  sugar()	WPPPPIPP
Oa  sweet(-	IOPPO\\OP
Oa  unknown1	\\PPPPEPP
Oa  unknown2	XPPPPIQP
Oa  unknown3	PPPPOROP
Oa  vegetable()	TPPPPNPP
Oa  yogurt()	HPPPOYPP
Oa ^ ^	MPPPROSP
Oaexact  chatter	VOPPMNOP
Oalcohol()  #exact	OVLPOPPP
Oalcohol()  #unit	IYOPOPPP
Oalcohol()  food3	PLWPNPPP
Oalcohol()  sauce()	OTMPPPPP
Oalcohol()  sugar()	PKWPOPPP
Oalcohol()  unknown1	RMRPOPPP
Oalcohol() ^ ^	XRHMRPOP
Oalcohol() and chatter	ULPPPPPP
Oalcohol() and drink()	PNUPLPPP
Oalcohol() and fruit()	PLVOOPPP
Oalcohol() with drink()	POVPKPPP
Oalcohol(- and alcohol-)	OQLPTOPP
Oalcohol-)  drink()	QSRPJPPP
Oalcohol-) ^ ^	NMNPYPOP
Oalcohol--  alcohol-)	ONOOWOOO
Oasize  #w1	SPOPPJTP
Oasize  cafe(-	KOPPOXOP
Oasize  chatter	WPPPPJQP
Oasize  dish(-	TOPPPMPP
Oasize  nut(-	NPPPPTOP
Oasize  potato(-	OPPPPSPP
Oasize  seller	MOPPPUOP
Oasize  unknown1	RPPPPLSP
Oasize  unknown2	VPPPPKOP
Oaunit  bread()	QOPPOSNP
Oaunit  bread(-	LPPPPUPP
Oaunit  cafe(-	LOPPPVPP
Oaunit  dish(-	OPPPPSNP
Oaunit  drink()	JPPPPWPP
Oaunit  fat()	NPPPPUOP
Oaunit  food1	LPPPPVOP
Oaunit  food3	NPPPPTPP
Oaunit  fruit()	OOPPOUNP
Oaunit  grain()	PPPPPSNP
Oaunit  grain(-	MPPPPVNP
Oaunit  sauce()	KPPPPVOP
Oaunit  sauce(-	KPPPPWPP
Oaunit  snack()	LOPPPWNP
Oaunit  snack(-	IPPPPXPP
Oaunit  soup()	UPPPPLPP
Oaunit  spice()	UPPPPKPP
Oaunit  sugar()	LOPPPWPP
Oaunit  sweet()	VOPPONOP
Oaunit  unknown1	VPPPPJPP
Oaunit  vegetable()	JQPPOWOP
Oaunit  vegetable(-	ZPPPOIOP
Oaunit ^ ^	POOPQMRT
Oaunit comma chatter	QPPPPLRR
Oaunit with a	PPPPPNSP
Obean()  #unit	OMSPRPPP
Obean()  cheese()	PTQPKPPP
Obean()  dish()	MJQPXPPP
Obean()  dish(-	PJPPWPPP
Obean()  grain()	OOUPMPPP
Obean()  unknown1	SKRQPPPP
Obean()  vegetable()	PRTPJPPP
Obean() ^ ^	PVLOPPPP
Obean() and #unit	PNUPMPPP
Obean() comma cheese()	POMPTPPP
Obean() comma grain(-	PMSPPPPP
Obean(-  bean-)	MQVPNOOO
Obean(-  bean--	QTMPPOOP
Obread()  #01	OKOPWPPP
Obread()  #02	QLTPPPPP
Obread()  #exact	OYNOLPPP
Obread()  bread()	NTRPOOPP
Obread()  chatter	SQMOQPPP
Obread()  detail	QKSPQPPP
Obread()  dish()	UGTPPPPP
Obread()  dish(-	TLPPPPPP
Obread()  egg()	PRTPKPPP
Obread()  food1	MLVPQPPP
Obread()  fruit()	POSPMPPP
Obread()  measure	QUOOLPPP
Obread()  sandwich()	PMMPVPPP
Obread()  unknown3	SKOPSPPP
Obread()  vegetable()	L_NPGPPP
Obread() ^ ^	NOOPVPOO
Obread() and a	PHWPQPPP
Obread() and sauce()	PRMPRPPP
Obread() and sauce(-	MWMPPPPP
Obread() with chatter	SOOPOPPP
Obread() with measure	PVLPNPPP
Obread() with sugar()	LTPPPPPP
Obread() with vegetable(-	NLVQNPPP
Obread(-  bread--	OWPOMOOO
Obread(- and bread-)	UNOPOPPP
Obread-)  fat()	POTPLPPP
Ocafe()  #01	KVOPPPPP
Ocafe()  #02	LVPPNPPP
Ocafe()  #unit	MOLPXPPP
Ocafe()  cafe()	MRSPNPPP
Ocafe()  chatter	TNROMPPP
Ocafe()  detail	MUKPSPPP
Ocafe()  dish()	UKPPPPPP
Ocafe()  drink()	TKOPSPPP
Ocafe()  energy	UKPPPPPP
Ocafe()  fat()	WLNPPPPP
Ocafe()  food2	WIPPPPPP
Ocafe() ^ ^	NZLNQPOP
Ocafe() and #02	LTPPPPPP
Ocafe() comma detail	PMKPYPPP
Ocafe() stop chatter	MTPPPPPP
Ocafe() with chatter	MUPOOPPP
Ocafe() with milk()	MVOPOPPP
Ocafe(-  cafe-)	NWPOPNOO
Ocafe(-  cafe--	PWLOQOOO
Ocereal()  cafe()	NUOPPOOP
Ocereal()  chatter	KVOROPPP
Ocereal()  food2	PQJPUPPP
Ocereal()  grain()	VJPPPPPP
Ocereal()  measure	TKOPRPPP
Ocereal()  nut(-	PPTPLPPP
Ocereal()  unknown2	WJOPQPPP
Ocereal-)  #exact	POMPTPPP
Ochatter  #0/00	WOOPKPPP
Ochatter  #01	VNNPOPPP
Ochatter  #05	VNPPLPPP
Ochatter  #exact	VJROPOPP
Ochatter  #unit	[LNPLPPP
Ochatter  #w0	WQMPLPPP
Ochatter  #w1	UMNPOPPP
Ochatter  #w2	WMOPNPPP
Ochatter  a	ZMNOOOOO
Ochatter  alcohol()	TLPPQPPP
Ochatter  aunit	^JOOLOPP
Ochatter  bean()	VNOPMPPP
Ochatter  bread()	JROPUPPP
Ochatter  cafe(-	GYOPRPPP
Ochatter  chatter	^PRMKMNN
Ochatter  cheese()	JQTPQPPP
Ochatter  detail	EQWQSPPP
Ochatter  dish()	KUPPQPPP
Ochatter  dish(-	OOPPSPPP
Ochatter  energy	WJPPOPPP
Ochatter  fat()	IURPQPPP
Ochatter  food1	KTNPTPPP
Ochatter  food3	JXPPOPPP
Ochatter  fruit()	RQQPMPPP
Ochatter  grain()	VOOONOOP
Ochatter  meat(-	WKOPPPPP
Ochatter  nut()	QLTPOPPP
Ochatter  sandwich()	JWPPOPPP
Ochatter  sauce()	SKRPQPPP
Ochatter  seller	ZPOPHPPP
Ochatter  soup()	TJSPPPPP
Ochatter  spice()	MQOPRPPP
Ochatter  sweet()	OOOPTOPP
Ochatter  unknown1	YMMPOOOO
Ochatter  unknown2	XKSOLOPP
Ochatter  unknown3	VRMPMPPP
Ochatter  vegetable()	QRSOLPPP
Ochatter and a	OOOPRPPP
Ochatter colon cereal()	RNPPPPPP
Ochatter comma #exact	MPPPTPPP
Ochatter comma aunit	VNOPOPPP
Ochatter comma chatter	TOTOLPOP
Ochatter comma detail	JPPPWPPP
Ochatter comma vegetable()	VOOPMPPP
Ochatter line #exact	NPVPMPPP
Ochatter stop chatter	WKOOPOPP
Ochatter with #exact	RORPMPPP
Ochatter with #unit	VOOPMPPP
Ochatter with detail	WNNPNPPP
Ochatter with fish()	TPPPMPPP
Ochatter with meat()	UOOPMPPP
Ochatter with meat(-	OTOPNPPP
Ochatter with sweet(-	UPPPLPPP
Ocheese()  #exact	OVOPLPPP
Ocheese()  #w0	PRQPMPPP
Ocheese()  bread()	OKRPUPPP
Ocheese()  dish()	PLMPYPPP
Ocheese()  egg(-	PMNPVPPP
Ocheese()  food2	SKMPUPPP
Ocheese()  food3	PVMPMPPP
Ocheese()  fruit()	PXNPJPPP
Ocheese()  measure	OVOPMPPP
Ocheese()  sandwich()	OMKPYPPP
Ocheese()  snack()	PUPPKPPP
Ocheese()  unknown3	PHPPXPPP
Ocheese()  vegetable()	NPUPNPPP
Ocheese() ^ ^	ORTPMPOP
Ocheese() and chatter	VKPPPPPP
Ocheese() and sauce(-	PLORSPPP
Ocheese() and vegetable()	OKVPPPPP
Ocheese() comma chatter	POVPKPPP
Ocheese() with chatter	PSQPLPPP
Ocheese() with unknown3	PPIPWPPP
Ocheese(-  cheese--	PVLPOPPP
Ocured()  chatter	TMQOPPPP
Ocured()  cheese()	PMWPNPPP
Ocured()  cured()	UOMPOPPP
Ocured()  dish()	PKOPWPPP
Ocured()  egg()	OQSPNPPP
Ocured()  sandwich()	PKOPVPPP
Ocured() and bread()	PRNPPPPP
Ocured() and cured()	PLTPPPPP
Ocured() and sauce()	PJVPPPPP
Ocured() and vegetable()	NOSPPPPP
Ocured() comma chatter	PSJPSPPP
Ocured() comma detail	PPLPUPPP
Ocured() line #exact	PSMPPPPP
Ocured() with a	OLVPPPPP
Odetail  #01	MOQPTPPP
Odetail  #02	WOMPNPPP
Odetail  #03	UOMPOPPP
Odetail  #04	WJPPOPPP
Odetail  #exact	RG_PIPPP
Odetail  #unit	VKPPPPPP
Odetail  #w1	WNMPNPPP
Odetail  a	UOOPOPPP
Odetail  aunit	[HOPOPPP
Odetail  bean(-	LVOPOPPP
Odetail  cafe()	N]JOLPPP
Odetail  cafe(-	QSNPPPPP
Odetail  cereal()	FVPPUPPP
Odetail  cereal(-	MSSPMPPP
Odetail  chatter	_HOONOOO
Odetail  cheese()	KWNPQPPP
Odetail  cheese(-	QQKPTPPP
Odetail  cured(-	RNPPPPPP
Odetail  dish()	SKQPQPPP
Odetail  dish(-	PMOPUPPP
Odetail  drink()	LTUPLPPP
Odetail  drink(-	KZJOSPPP
Odetail  energy	TLPPQPPP
Odetail  fat()	OVNPNPPP
Odetail  fish()	JTVPNPPP
Odetail  food1	QPHPXPPP
Odetail  food2	KVNOTOOO
Odetail  food3	LXOPOPPP
Odetail  fruit()	JXQOPOOO
Odetail  grain()	L\\LOOOOP
Odetail  measure	PQNSPPPP
Odetail  meat()	INZOSOOO
Odetail  meat(-	LUOPQPPP
Odetail  milk()	KPVPQPPP
Odetail  nut()	JOTOTPPP
Odetail  nut(-	OQMPSPPP
Odetail  potato(-	UKPPPPPP
Odetail  powder()	OOPPRPPP
Odetail  sandwich()	OMLPXPPP
Odetail  shake(-	KVPPPPPP
Odetail  snack()	JRUPOPPP
Odetail  snack(-	JTRPQPPP
Odetail  spice()	LVPPOPPP
Odetail  spice(-	OONPUPPP
Odetail  sugar(-	LUQONPPP
Odetail  sweet()	JQQPVPPP
Odetail  sweet(-	SLQPQPPP
Odetail  unknown1	ZFSPMPPP
Odetail  unknown2	]IMPMPPP
Odetail  unknown3	PROSMPPP
Odetail  vegetable()	G^OONOOO
Odetail  vegetable(-	K[JPQPPP
Odetail  yogurt()	ONMPWPPP
Odetail  yogurt(-	MTOPPPPP
Odetail ^ ^	NLUSQONO
Odetail and #02	SOQPNPPP
Odetail and chatter	RPSPKPPP
Odetail and sweet()	UPMPNPPP
Odetail colon #exact	NOTPPPPP
Odetail colon detail	OOPPSPPP
Odetail colon food2	PPJPWPPP
Odetail colon food3	PPKPVPPP
Odetail comma #exact	MNTPRPPP
Odetail comma #unit	QNWPJPPP
Odetail comma cafe()	OPNPTPPP
Odetail comma chatter	ROTOOOOO
Odetail comma detail	NLTOTPOP
Odetail comma measure	OPMPUPPP
Odetail comma nut(-	MOOPUPPP
Odetail comma sweet()	VJOPQPPP
Odetail comma unknown2	UKQPOPPP
Odetail stop #exact	MOWPNPPP
Odetail stop chatter	VMNPQPPP
Odetail with #unit	TPNPOPPP
Odetail with a	KPSPRPPP
Odetail with aunit	MPUSLPPP
Odetail with bread()	XOLPLPPP
Odetail with chatter	UOSPJPPP
Odetail with cured()	VPKPOPPP
Odetail with egg()	UONPNPPP
Odetail with fat()	MNSPTPPP
Odetail with fat(-	UPMPNPPP
Odetail with food2	XNLPOPPP
Odetail with grain()	WOMPNPPP
Odetail with meat()	TPQPLPPP
Odetail with meat(-	SOPPNPPP
Odetail with nut()	SPNPOPPP
Odetail with sauce()	WOMPNPPP
Odetail with spice()	SONPOPPP
Odetail with sweet(-	TPPPMPPP
Odetail with unknown3	VOMPNPPP
Odetail with vegetable()	ROLPSPPP
Odish()  #01	PUOPMPPP
Odish()  #exact	OTLPRPPP
Odish()  chatter	ORQOPPPP
Odish()  dish()	NKUPSPPP
Odish()  energy	VKPPOPPP
Odish()  fish()	SJSPPPPP
Odish()  food2	UJRPOPPP
Odish()  grain(-	PJPPVPPP
Odish()  meat()	KUQPOPPP
Odish()  sauce(-	PRPPNPPP
Odish()  soup()	PNMPUPPP
Odish()  spice()	PXIPQPOP
Odish()  vegetable()	MUNPPPPP
Odish()  vegetable(-	PNRPPPPP
Odish() ^ ^	PNNQUPPP
Odish() and chatter	SMPPPPPP
Odish() and detail	PMVPMPPP
Odish() and food3	VKOPPPPP
Odish() and sauce(-	PVKPOPPP
Odish() colon #02	TKPPQPPP
Odish() comma chatter	RMQPQPPP
Odish() comma detail	TJNPTPPP
Odish() comma vegetable()	OOVPLPPP
Odish() stop chatter	ZKOPMPPP
Odish() with #unit	LRRPPPPP
Odish(-  dish-)	UPQNRNNN
Odish(-  dish--	NZLOONOO
Odish(- and dish-)	QTOPMPPP
Odish-)  #exact	RMMPUPPP
Odish-)  bean(-	PRSPKPPP
Odish-)  chatter	QNLOXOOO
Odish-)  dish(-	QKNPVPPP
Odish-)  egg()	PSRPKPPP
Odish-)  food3	PNMPUPPP
Odish-)  grain(-	PMLPYOPP
Odish-)  meat()	PJQPUPPP
Odish-)  sauce()	PSSPJPPP
Odish-)  sauce(-	PUOPLPPP
Odish-)  soup()	PMUPNPPP
Odish-)  unknown1	POWPJPPP
Odish-)  vegetable()	PYOPHPPP
Odish-) and bread()	PTPPLPPP
Odish-) and vegetable()	PUSPIPPP
Odish-) comma #exact	PNNPTPPP
Odish-) with sauce(-	PLPPTPPP
Odish-) with vegetable()	ONOPUPPP
Odish--  dish-)	QSOOTNNO
Odish--  dish--	OUKOUOOO
Odish-- and dish-)	OVNPNOPP
Odrink()  detail	NWOONPPP
Odrink()  food2	NOUPNPPP
Odrink()  fruit()	NOMPVPPP
Odrink()  spice()	UKPPPPPP
Odrink()  unknown1	VPJPPPPP
Odrink() ^ ^	NQTPNPPP
Odrink() comma #exact	MSNPRPPP
Odrink() with chatter	UKPPPPPP
Odrink(-  drink--	NVNPPOPP
Oegg()  #02	MRSPNPPP
Oegg()  bread()	OIQPXPPP
Oegg()  bread(-	PVNPLPPP
Oegg()  detail	PJSPSPPP
Oegg()  measure	QISPTPPP
Oegg()  meat()	PLUPOPPP
Oegg()  sandwich()	PLOPUPPP
Oegg()  sauce(-	PUOPLPPP
Oegg()  unknown2	SKOPSPPP
Oegg()  unknown3	OVNPMPPP
Oegg()  vegetable()	PUSPHPPP
Oegg() ^ ^	NRTPLPPP
Oegg() and cafe(-	PUKPPPPP
Oegg() and cured()	PRNPPPPP
Oegg() and milk()	QMTPMPPP
Oegg() comma #unit	PVKPPPPP
Oegg() comma chatter	NQJSSPPP
Oegg() comma detail	QHQQUPPP
Oegg() comma potato()	PMTPOPPP
Oegg() with #unit	WNLPPPPP
Oegg() with chatter	UOMNRPPP
Oegg() with grain()	PMPPSPPP
Oegg(-  egg--	PWKPOPPP
Oenergy  #exact	NOPPPOPV
Oenergy  cereal(-	PSPPSPKP
Oenergy  chatter	RNPPOLOW
Oenergy  sandwich()	OPPPPTPM
Oenergy  sweet()	PPPPVPKP
Oenergy  unknown2	XPPPPNQK
Oenergy ^ ^	OOOOMOTT
Oenergy stop a	TPPPPPPL
Oenergy with unknown1	PPPPOPNU
Ofat()  #exact	PPUPMPPP
Ofat()  bread()	PMOPTPPP
Ofat()  sugar(-	PUPPKPPP
Ofat()  sweet()	PLNPVPPP
Ofat() ^ ^	NRMQSPOP
Ofat() and fat()	PMOPUPPP
Ofat() and milk()	PNSPOPPP
Ofish()  #exact	NSPPOPPP
Ofish()  #unit	QQNPPPPP
Ofish()  chatter	SPLORPPP
Ofish()  detail	QMRQOPPP
Ofish()  fish()	OMYPLPPP
Ofish()  food2	NNXPMPPP
Ofish()  food3	LUOPPPPP
Ofish()  grain()	OJNPZPPP
Ofish()  measure	KVPPOPPP
Ofish()  snack()	PUKPPPPP
Ofish()  soup()	PYNPJPPP
Ofish()  unknown1	SJSPPPPP
Ofish()  unknown2	WJPPPPPP
Ofish()  unknown3	OTRPKPPP
Ofish()  vegetable(-	ORLPRPPP
Ofish() and unknown3	PKUPPPPP
Ofish() comma chatter	SPNOQPPP
Ofish() line sauce()	PMWPMPPP
Ofish(-  fish-)	OQSQOOOO
Ofish(-  fish--	OXNPMPPP
Ofish(- with fish-)	OKUPPPPP
Ofish-) ^ ^	SONPQPPP
Ofood1  #02	VLOPPPPP
Ofood1  #03	VOPPKPPP
Ofood1  bread()	JTRPQPPP
Ofood1  chatter	\`JQOKNOO
Ofood1  cured()	LVOPPPPP
Ofood1  detail	MTPPPOPP
Ofood1  dish(-	LSOPRPPP
Ofood1  food2	LVNOROPP
Ofood1  fruit()	ROSPMPPP
Ofood1  measure	VKRPNPPP
Ofood1  meat(-	LUPPPPPP
Ofood1  soup()	NQSPNPPP
Ofood1  sweet(-	KUPPQPPP
Ofood1  unknown2	VOOPNPPP
Ofood1 and chatter	WOOONOPO
Ofood1 and drink()	PMUPOPPP
Ofood1 with chatter	TNPPNPPP
Ofood2  #02	VKOPRPPP
Ofood2  #05	WMNPOPPP
Ofood2  #exact	LKSPWPPP
Ofood2  #unit	LUPPQPPP
Ofood2  #w1	KTSPNPPP
Ofood2  a	UOPPMPPP
Ofood2  alcohol(-	VJPPQPPP
Ofood2  bread()	MNSPTPPP
Ofood2  cafe()	LVMPRPPP
Ofood2  cafe(-	KWOPPPPP
Ofood2  chatter	YMROMNOO
Ofood2  cured()	SJTPPPPP
Ofood2  detail	YMPPLPPP
Ofood2  drink()	IWPPPPPP
Ofood2  egg()	LQRPPPPP
Ofood2  fat()	K[LPNPPP
Ofood2  fish()	SPPPMPPP
Ofood2  food3	NSLPTPPP
Ofood2  grain(-	SMOPQPPP
Ofood2  nut()	LPSPQPPP
Ofood2  potato()	NTNPQPPP
Ofood2  sauce()	MURPKPPP
Ofood2  shake()	KUPPPPPP
Ofood2  snack()	KSOPSPPP
Ofood2  snack(-	LUPPPPPP
Ofood2  soup()	MWPPMPPP
Ofood2  soup(-	SLOPRPPP
Ofood2  sugar()	POWPKPPP
Ofood2  sweet()	HUNPVPPP
Ofood2  sweet(-	TKOPRPPP
Ofood2  unknown1	ZINPPPPP
Ofood2  unknown2	ZEQPPPPP
Ofood2  unknown3	^MKPKPPP
Ofood2  vegetable()	PQUOKPPP
Ofood2 and chatter	NSMPSPPP
Ofood2 and detail	PPKPVPPP
Ofood2 and sauce(-	PPMPTPPP
Ofood2 and unknown3	WJPPPPPP
Ofood2 and vegetable()	MPVPMPPP
Ofood2 comma #exact	LQOPUPPP
Ofood2 comma detail	MOQOUOOO
Ofood2 comma food2	POMPTPPP
Ofood2 comma grain()	MPTPPPPP
Ofood2 stop chatter	TNSNNPPO
Ofood2 with aunit	UPPPLPPP
Ofood2 with bean(-	LSOPRPPP
Ofood2 with chatter	VMSPKPPP
Ofood2 with cheese()	MOMOYPPP
Ofood2 with food2	LRQPQPPP
Ofood2 with grain()	KPTPRPPP
Ofood2 with potato()	JRTPPPPP
Ofood2 with unknown1	SMPPPPPP
Ofood2 with vegetable()	WRMPJPPP
Ofood3  #03	UMOPPPPP
Ofood3  #04	TMPPPPPP
Ofood3  #exact	LUQPNPPP
Ofood3  bean()	KNVPSPPP
Ofood3  cafe(-	KRNPUPPP
Ofood3  cereal()	NWOPLPPP
Ofood3  chatter	ZMPONOOO
Ofood3  cured()	UKOPRPPP
Ofood3  drink()	PXLPMPPP
Ofood3  energy	TLPPPPPP
Ofood3  fish()	MNUPQPPP
Ofood3  food2	POXPIPPP
Ofood3  food3	PTQONOOO
Ofood3  fruit()	MVQPMPPP
Ofood3  grain()	RRLPQPPP
Ofood3  meat()	TSIPQPPP
Ofood3  sauce()	RWJPNPPP
Ofood3  sauce(-	PPVPKPPP
Ofood3  soup()	NUNPOPPP
Ofood3  sugar()	RJUPPPPP
Ofood3  unknown2	YLPPLPPP
Ofood3  unknown3	OUOPOPPP
Ofood3  vegetable()	PTRPLOPP
Ofood3  vegetable(-	MSNPSPPP
Ofood3 and a	PTLPPPPP
Ofood3 and chatter	ULPPPPPP
Ofood3 and cheese()	KPWPNPPP
Ofood3 and food3	ONQPSPPP
Ofood3 and milk(-	NNUPPPPP
Ofood3 and nut()	JPVPPPPP
Ofood3 and vegetable(-	PTJPRPPP
Ofood3 comma #exact	NOMPVPPP
Ofood3 comma chatter	SOPPOPPP
Ofood3 comma detail	LLPPYPPP
Ofood3 comma dish(-	POVPLPPP
Ofood3 comma grain()	POLPUPPP
Ofood3 comma vegetable()	MOVPOPPP
Ofood3 stop #exact	OPMPTPPP
Ofood3 with bread()	PNUPNPPP
Ofood3 with food3	PNSPOPPP
Ofruit()  #02	JYOPNPPP
Ofruit()  #03	OSPPNPPP
Ofruit()  #exact	NRSPNPPP
Ofruit()  #unit	MQPPSPPP
Ofruit()  alcohol(-	PNLPVPPP
Ofruit()  bread()	PHQPWPPP
Ofruit()  cafe()	PRLPRPPP
Ofruit()  chatter	SNROOPPP
Ofruit()  detail	PHZPNPPP
Ofruit()  energy	MVNPOPPP
Ofruit()  food1	WIQPPPPP
Ofruit()  food2	TINPUPPP
Ofruit()  grain()	PLNPVPPP
Ofruit()  nut()	NUMPOPPP
Ofruit()  nut(-	PUOPMPPP
Ofruit()  potato(-	PVMPMPPP
Ofruit()  sandwich()	PKOPVPPP
Ofruit()  spice()	NLQPUPPP
Ofruit()  sugar()	TSOPLPPP
Ofruit()  sweet()	KSLPVPPP
Ofruit()  unknown1	QMTPOPPP
Ofruit()  unknown2	ZERPPPPP
Ofruit()  vegetable()	QRRPKPPP
Ofruit() ^ ^	QUROKOOO
Ofruit() and #exact	PPQPPPPP
Ofruit() and a	OVKPPPPP
Ofruit() and chatter	JSSPPPPP
Ofruit() and food3	VLNPPPPP
Ofruit() and nut()	ROOOQPPP
Ofruit() and nut(-	PWKPOPPP
Ofruit() and sugar()	P[GPOPPP
Ofruit() comma detail	NQOPSPPP
Ofruit() comma grain()	PKUPOPPP
Ofruit() comma spice()	POUPLPPP
Ofruit() stop a	UMOPOPPP
Ofruit() stop chatter	MUOPOPPP
Ofruit() with chatter	WRKOOPPP
Ofruit(-  fruit-)	PQUOMOOO
Ograin()  #02	POLPTPPP
Ograin()  #unit	OWOPLPPP
Ograin()  drink()	UKPPPPPP
Ograin()  fish()	NNVPMRPP
Ograin()  food2	PHUPSPPP
Ograin()  grain()	QPRPLSNO
Ograin()  measure	RJSPOPRP
Ograin()  meat()	RJWPNPPP
Ograin()  soup()	MNOPRTPP
Ograin()  soup(-	NRPPMSPP
Ograin()  spice()	OMVPNPPP
Ograin()  unknown1	XIQQPMPP
Ograin()  unknown2	TIQPSOQP
Ograin()  unknown3	XQKPLPPP
Ograin()  vegetable()	PZMPJPPP
Ograin()  vegetable(-	PWNPLPPP
Ograin() and a	PXLPLPPP
Ograin() and chatter	OVPNNPOP
Ograin() and egg()	OMUPOPPP
Ograin() and meat()	OLVOPPPP
Ograin() and vegetable(-	PVLPNPPP
Ograin() and yogurt()	VOKPPPPP
Ograin() comma #exact	PLPOUPPP
Ograin() comma chatter	MWOPNPPP
Ograin() comma detail	PMQPSPPP
Ograin() comma grain()	PMTPOPPP
Ograin() comma meat()	NOTPOPPP
Ograin() comma nut()	PPKPUPPP
Ograin() with #02	NUMPPPPP
Ograin() with chatter	JSQSPPPP
Ograin() with fish()	PMQSOPPP
Ograin() with measure	PTMPPPPP
Ograin() with meat()	NLTOTPOP
Ograin(-  grain--	PUMPNPPP
Ograin-)  chatter	SSNPLPPP
Omacro ^ ^	UOOOPPOP
Omeasure  #01	OPPPOLWP
Omeasure  #02	OOSPQNPP
Omeasure  #03	OURPQKNP
Omeasure  #04	VOPPPLPP
Omeasure  #exact	NNOPQTQP
Omeasure  #unit	NRRPLUMP
Omeasure  #w1	YPNPKNQP
Omeasure  alcohol()	NNPPMZNP
Omeasure  alcohol(-	OXPPPIPP
Omeasure  cafe()	PLNPMZOP
Omeasure  cafe(-	JLOPU^JO
Omeasure  cereal()	LSSPQMPP
Omeasure  chatter	ZNQOOIRN
Omeasure  cheese()	VNOPPOOP
Omeasure  detail	LMOPMVWO
Omeasure  dish()	LQSPRPNP
Omeasure  dish(-	NTOPQQNO
Omeasure  drink()	MQOPQWJP
Omeasure  drink(-	MLQPNYOP
Omeasure  energy	VOPPQMMP
Omeasure  fish(-	NMPPPVPP
Omeasure  food1	PTPPSKNP
Omeasure  food2	QOPPVPLN
Omeasure  fruit()	RMQPOUMO
Omeasure  grain()	NPPPKUPS
Omeasure  measure	LONPLPYT
Omeasure  milk()	POOPOUNP
Omeasure  nut()	MQOPOUPP
Omeasure  potato()	UPNPQRKO
Omeasure  potato(-	OOOPMZKP
Omeasure  powder()	POLPOWPP
Omeasure  sauce()	RNPPQQOP
Omeasure  sauce(-	OQNPPUNO
Omeasure  seller	JMPPMZRP
Omeasure  snack()	JNPPSWNP
Omeasure  snack(-	MLOPTUOP
Omeasure  soup()	OOQPWLNP
Omeasure  soup(-	MRPPPSOP
Omeasure  sweet()	RXPPNLNP
Omeasure  sweet(-	NMOPPXOP
Omeasure  unknown1	ZOQPJKSO
Omeasure  unknown3	RSQPRLLP
Omeasure ^ ^	QOPORMRQ
Omeasure and a	OOSPTOMO
Omeasure comma chatter	SOSONNPO
Omeasure comma detail	MPSPSOOP
Omeasure with a	NPPPMPUP
Omeasure with aunit	OPMPVPNP
Omeasure with chatter	RPUPMPMP
Omeasure with sauce(-	PPPPMOTP
Omeat()  #unit	LYMPNPPP
Omeat()  bread()	QQLPRPPP
Omeat()  chatter	YJUOJPPP
Omeat()  cheese()	MRTPMPPP
Omeat()  cured()	OSRPMPPP
Omeat()  detail	QOUPLPPP
Omeat()  dish()	MTJPVPPP
Omeat()  fish()	POVPJPPP
Omeat()  food3	NMXPNPPP
Omeat()  sauce()	OTSPKPPP
Omeat()  sauce(-	NVOPMPPP
Omeat()  soup()	MTNPQPPP
Omeat()  unknown2	VJPPPPPP
Omeat()  vegetable()	NRVPKOPP
Omeat() and chatter	UKPPPPPP
Omeat() and egg()	UJRPOPPP
Omeat() and nut()	OOUPMPPP
Omeat() and potato()	QNLPVPPP
Omeat() and vegetable()	OTRPLPPP
Omeat() comma #unit	PMVPMPPP
Omeat() comma chatter	VISOOPPP
Omeat() comma cheese()	OSJPSPPP
Omeat() comma potato()	NOWPLPPP
Omeat() comma vegetable()	NMOPVPPP
Omeat() with bean()	PPKPUPPP
Omeat() with chatter	SKQPQPPP
Omeat() with grain()	NRMPSPPP
Omeat(-  meat-)	PNWOPOOO
Omeat(-  meat--	P[KOLOOP
Omilk()  #exact	OWNPMPPP
Omilk()  detail	PIPPWPPP
Omilk() and a	PTMPOPPP
Omilk() and sugar()	QNPQPPPP
Omilk(-  milk-)	ORUOOOOO
Omilk-)  sugar()	PUPPKPPP
Onut()  #exact	NRQPPPPP
Onut()  #unit	ORSPKPPP
Onut()  bread()	PJQPUPPP
Onut()  chatter	SMOPRPPP
Onut()  detail	NNTPPPPP
Onut()  food2	PQRQLPPP
Onut()  fruit()	PPTPLPPP
Onut()  fruit(-	UKPPPPPP
Onut()  measure	PLPPTPPP
Onut()  sauce(-	OVLPOPPP
Onut()  sugar()	PSNPOPPP
Onut()  unknown3	SLRPOPPP
Onut() ^ ^	OSQPMPPP
Onut() and #exact	PLTPPPPP
Onut() and detail	PLUPOPPP
Onut() and sugar(-	PUKPPPPP
Onut() comma #02	PTMPOPPP
Onut() comma detail	PMNQTPPP
Onut() comma sweet()	PMKPXPPP
Onut() with a	PNTPNPPP
Oother()  measure	MVPPMPPP
Opotato()  chatter	ORSOOOPP
Opotato()  cheese()	PLPPTPPP
Opotato()  dish()	NTLPSPPP
Opotato()  sauce()	PZOPGPPP
Opotato()  vegetable()	PVRPJPPP
Opotato() and chatter	TOPOPPPP
Opotato() and vegetable()	NUOPOPPP
Opotato() comma detail	PLPPTPPP
Opotato(-  potato-)	QZPOKNNO
Opotato(-  potato--	OVLPROPP
Opowder()  chatter	XIQPOPPP
Opowder()  food2	PSMPPPPP
Opowder()  unknown3	VKOPPPPP
Opowder() ^ ^	SGTPRPPP
Osandwich()  chatter	ORNPQPPP
Osandwich()  food3	SLOPQPPP
Osandwich() ^ ^	RLPOSPPP
Osandwich() and cafe()	LTPPPPPP
Osandwich(-  sandwich--	PUMOSNOO
Osandwich(- and sandwich--	MTUOLPPP
Osandwich-)  #exact	PNMPVPPP
Osandwich--  sandwich-)	NOMOZOOO
Osauce()  #02	PVPPJPPP
Osauce()  bean()	RRQPMPPP
Osauce()  bread()	PKNPWPPP
Osauce()  chatter	WRHPQPPP
Osauce()  cheese()	POUPLPPP
Osauce()  food2	MRQPPPPP
Osauce()  fruit()	PQTPKPPP
Osauce()  grain()	OLOPWPPP
Osauce()  meat()	NOTPPPPP
Osauce()  sandwich()	PFOP[PPP
Osauce()  sauce(-	UKPPPPPP
Osauce()  soup(-	PTMPPPPP
Osauce()  sweet()	OLNPWPPP
Osauce()  unknown1	PRVPHPPP
Osauce()  unknown2	[KNMOPPP
Osauce()  unknown3	PMTSLPPP
Osauce()  vegetable()	PXKPNPPP
Osauce() and #02	TQKPOPPP
Osauce() and #unit	PVLPOPPP
Osauce() and sauce(-	PQKPUPPP
Osauce() comma chatter	MVNPOPPP
Osauce() with chatter	LSRPPPPP
Osauce() with measure	SKWPLPPP
Osauce(- and sauce--	PSLPQPPP
Oseller  #02	TLPPPPPP
Oseller  #03	TLPPPPPP
Oseller  #unit	RKPPSPPP
Oseller  cafe(-	MTPPPOPP
Oseller  chatter	YLOOOOOO
Oseller  detail	KWPPPPPP
Oseller  dish(-	GYPPPPPP
Oseller  food3	LUPPPPPP
Oseller  measure	VJPPPPPP
Oseller  sandwich()	MQPPTOPP
Oseller  sandwich(-	KUPPROPP
Oseller  sweet(-	KVPPPPPP
Oseller  unknown3	JVPPPPPP
Oshake()  milk()	PTOPNPPP
Oshake() ^ ^	PNLPWPPP
Oshake(-  shake-)	NTNOTOOO
Osnack()  fruit()	RSNPMPPP
Osnack()  measure	QJQPUPPP
Osnack()  sauce(-	WLQONPOO
Osnack()  vegetable()	NSRPMPPP
Osnack() ^ ^	MVOPOPPP
Osnack() and sauce()	PSNPPPPP
Osnack(-  snack-)	NUPPOOOO
Osnack(-  snack--	OVJPSOPP
Osnack(- and snack--	PVNPMPPP
Osnack-)  detail	PPUPKPPP
Osnack-- and snack-)	PPTPLPPP
Osoup()  grain()	OWNPLPPP
Osoup()  meat()	PPLPTPPP
Osoup()  unknown1	UMNRNPPP
Osoup() ^ ^	MXNQMPPP
Osoup(- and soup--	OUOPNPPP
Osoup-)  chatter	UOOPNPPP
Osoup--  soup-)	OMNOYOOO
Ospice()  #w1	ONUPOPPP
Ospice()  cafe()	HWOPSPPP
Ospice()  chatter	VOLQOPPP
Ospice()  dish()	PNMPUPPP
Ospice()  food1	VOLPPPPP
Ospice()  fruit()	PSTPIPPP
Ospice()  grain()	PVJPPPPP
Ospice()  measure	RNSPMPPP
Ospice()  sauce()	PQMPSPPP
Ospice()  sugar()	OSPPMPPP
Ospice()  unknown2	ZFQPOPPP
Ospice() and unknown3	SQLPPPPP
Ospice() comma #unit	PNWPLPPP
Osugar()  grain()	OUNPNPPP
Osugar()  nut()	PTPOMPPP
Osugar()  sandwich()	KSPPRPPP
Osugar()  unknown2	VKPPPPPP
Osugar()  unknown3	MLQPVPPP
Osugar() and sugar()	PKQPTPPP
Osugar() comma chatter	OTQOMOPP
Osugar() with a	PMOPTPPP
Osugar() with sweet()	UNNPPPPP
Osugar(-  sugar--	PJWPPPPP
Osweet()  #02	LTQPOPPP
Osweet()  #exact	MYOPMPOP
Osweet()  #unit	MURPMPPP
Osweet()  cafe()	PNLPVPPP
Osweet()  cafe(-	KQPPUPPP
Osweet()  chatter	TOOOROOO
Osweet()  cheese()	MMRPQRPP
Osweet()  detail	RKSPQOPP
Osweet()  dish()	PTMPOPPP
Osweet()  dish(-	VKOPPPPP
Osweet()  food1	WGSPPPPP
Osweet()  food2	QOUONPPP
Osweet()  sandwich()	SMSPMPPP
Osweet()  sauce()	NUQPLPPP
Osweet()  sweet(-	SKOPSOPP
Osweet()  unknown1	UHRPQPPP
Osweet()  unknown2	WKNPPPPP
Osweet()  unknown3	QOUPLPPP
Osweet()  vegetable(-	WLMPQPPP
Osweet()  yogurt()	OWKPOPPP
Osweet() and a	NWIPSPPP
Osweet() and food3	WKMPRPPP
Osweet() colon chatter	VJPPPPPP
Osweet() comma #02	SLRPPPPP
Osweet() comma dish(-	OUNPOPPP
Osweet() comma measure	TMSPLPPP
Osweet() comma unknown1	TLPPPPPP
Osweet() with a	MSPPPPPP
Osweet() with chatter	OOTPOPPP
Osweet() with fruit()	KUPPPPPP
Osweet() with unknown2	ULPPPPPP
Osweet(-  sweet-)	RSRNQNNN
Osweet(-  sweet--	LWQOQOOO
Osweet-)  #exact	PMOPUPPP
Osweet-)  chatter	RNNPTPPP
Osweet--  sweet-)	OLNO[OOO
Ounknown1  #01	JPPPWPPP
Ounknown1  bread()	LNXPNPPP
Ounknown1  chatter	]LOONNNO
Ounknown1  food1	IUPPRPPP
Ounknown1  food2	JVPPROPP
Ounknown1  grain()	LSPPRPPP
Ounknown1  measure	MNUPPPPP
Ounknown1  milk()	UPOPLPPP
Ounknown1  potato()	XPPPJPPP
Ounknown1  sauce(-	YPOPIPPP
Ounknown1  sweet()	LONPWPPP
Ounknown1  unknown1	XMOPMOOP
Ounknown1  unknown2	ZNOPJOPP
Ounknown1  vegetable()	WNNPNPPP
Ounknown1 ^ ^	WONOQONO
Ounknown2  #05	UMOPPPPP
Ounknown2  #exact	JRPPTPPP
Ounknown2  cafe(-	NPPPSPPP
Ounknown2  chatter	_LNONNNN
Ounknown2  cured()	SPPPNPPP
Ounknown2  detail	PKUPROPP
Ounknown2  dish(-	WKOPPPPP
Ounknown2  drink()	LOVPOPPP
Ounknown2  fish()	YNNPLPPP
Ounknown2  measure	PIRPUPPP
Ounknown2  nut()	IUPPRPPP
Ounknown2  sandwich()	KRPPSPPP
Ounknown2  shake()	JVPPPPPP
Ounknown2  spice()	JSTPOPPP
Ounknown2  unknown1	_MJPKOOP
Ounknown2  unknown2	TMSPLPPP
Ounknown2  unknown3	VOLPNPPP
Ounknown2  vegetable()	KVOPPPPP
Ounknown2 and unknown2	LSRPOPPP
Ounknown2 with aunit	XPLPNPOP
Ounknown2 with chatter	KSSPOPPP
Ounknown2 with food3	VPOPLPPP
Ounknown2 with unknown3	VOOPMPPP
Ounknown3  #01	XMNPNPPP
Ounknown3  #02	YKPPMPPP
Ounknown3  #03	WNMPOPPP
Ounknown3  #04	ZJNPNPPP
Ounknown3  #05	UNMPPPPP
Ounknown3  #exact	IZOOQOOO
Ounknown3  #unit	LSOPSPPP
Ounknown3  #w0	MTOPPPPP
Ounknown3  alcohol(-	ULPPOPPP
Ounknown3  aunit	VNPPMPPP
Ounknown3  bean()	NVOPMPPP
Ounknown3  bread(-	XHPPPPPP
Ounknown3  cafe()	LSMPSPPP
Ounknown3  cereal()	LWNPPPPP
Ounknown3  chatter	_KOOMNOO
Ounknown3  cheese()	SKSPOPPP
Ounknown3  cheese(-	MWOPLPPP
Ounknown3  detail	MPQPSPPP
Ounknown3  egg()	MLTPSPPP
Ounknown3  energy	XHPPPPPP
Ounknown3  fat()	SJQUNPPP
Ounknown3  food2	KUQPPPPP
Ounknown3  food3	JPYQNPPP
Ounknown3  fruit()	PQSPMPPP
Ounknown3  grain()	TLOORPPP
Ounknown3  grain(-	NNOPUPPP
Ounknown3  meat()	TNNPQPPP
Ounknown3  sandwich()	JQOPVPPP
Ounknown3  sauce(-	PNRPQPPP
Ounknown3  shake(-	MTPPPPPP
Ounknown3  soup()	KXPPMPPP
Ounknown3  sugar()	KTLRTPPP
Ounknown3  sweet()	KOPPWPPP
Ounknown3  unknown1	[HOOOPPP
Ounknown3  unknown2	WMOPOPPP
Ounknown3  vegetable()	IYTPLPPP
Ounknown3 and #02	LSPPQPPP
Ounknown3 and aunit	MSSPNPPP
Ounknown3 and fish()	OMTPPPPP
Ounknown3 and meat()	OKWPPPPP
Ounknown3 and sweet()	UKPPPPPP
Ounknown3 and vegetable(-	OVLPPPPP
Ounknown3 colon food3	KUPPPPPP
Ounknown3 comma chatter	ZJMOROOO
Ounknown3 comma dish(-	LXOPOPPP
Ounknown3 comma measure	SPRPLPPP
Ounknown3 comma meat()	MUOPPPPP
Ounknown3 comma potato()	NMUPPPPP
Ounknown3 line dish(-	LUPPPPPP
Ounknown3 line sweet()	NSPPPPPP
Ounknown3 stop chatter	VMPPNPPP
Ounknown3 stop fruit()	TLPPPPPP
Ounknown3 with #unit	QQLPSPPP
Ounknown3 with chatter	MVOPPPPP
Ounknown3 with sweet()	VLPPNPPP
Ounknown3 with sweet(-	SQOPMPPP
Ounknown3 with unknown3	QMNPTPPP
Ovegetable()  #0/00	PUOPLPPP
Ovegetable()  #01	PWQPHPPP
Ovegetable()  #unit	OXMPMPPP
Ovegetable()  #w1	RORPNPPP
Ovegetable()  bean()	OJYPNPPP
Ovegetable()  bread()	PIMP[PPP
Ovegetable()  chatter	[LNPMPPP
Ovegetable()  cheese(-	PUPPLPPP
Ovegetable()  detail	RJUPPPPP
Ovegetable()  dish()	MMKP\\PPP
Ovegetable()  drink(-	PNOPTPPP
Ovegetable()  egg(-	PUMPOPPP
Ovegetable()  food1	WGQPQPPP
Ovegetable()  fruit()	MSTPNPPP
Ovegetable()  measure	O^JPIPPP
Ovegetable()  meat()	KQVPNPPP
Ovegetable()  meat(-	PTPPLPPP
Ovegetable()  potato()	UPOPMPPP
Ovegetable()  sandwich()	OEMP_PPP
Ovegetable()  sandwich(-	PLPPTPPP
Ovegetable()  sauce()	OUPPMPPP
Ovegetable()  sauce(-	PVPPKPPP
Ovegetable()  soup()	MTSPNPPP
Ovegetable()  sweet()	RLRPPPPP
Ovegetable()  unknown1	USOOKPPP
Ovegetable()  unknown2	RQLPQPPP
Ovegetable()  unknown3	OMTPPPPP
Ovegetable()  vegetable()	PNUPNPPP
Ovegetable()  vegetable(-	PQUPKPPP
Ovegetable()  yogurt()	PNLPVPPP
Ovegetable() ^ ^	OXMRLPOP
Ovegetable() and aunit	P[HPNPPP
Ovegetable() and bread()	OWMPMPPP
Ovegetable() and cheese()	MOXPMPPP
Ovegetable() and detail	PMPPTPPP
Ovegetable() and food2	RJRPSPPP
Ovegetable() and measure	WJOPPPPP
Ovegetable() and meat()	PQKPTPPP
Ovegetable() and potato(-	PXJPOPPP
Ovegetable() and snack()	PUKPPPPP
Ovegetable() and spice()	QMSPOPPP
Ovegetable() and vegetable()	OLSPRPPP
Ovegetable() and vegetable(-	PLUPPPPP
Ovegetable() colon #exact	PRNPPPPP
Ovegetable() colon vegetable()	MQNPSPPP
Ovegetable() comma cheese()	PPMPTPPP
Ovegetable() comma detail	NHTPWPPP
Ovegetable() comma sauce(-	PMQPRPPP
Ovegetable() comma vegetable()	NPUPOPPP
Ovegetable() with a	ULPPPPPP
Ovegetable() with bread()	PKPPUPPP
Ovegetable() with food2	PLPPTPPP
Ovegetable() with measure	PYHPPPPP
Ovegetable(-  vegetable-)	MWTOLOOO
Ovegetable(-  vegetable--	O[GPPPPP
Ovegetable(- and vegetable-)	PMTPPPPP
Ovegetable(- with vegetable-)	PULPPPPP
Oyogurt()  #exact	PLQPTPPP
Oyogurt()  cereal()	NRUPLPPP
Oyogurt()  chatter	KXNPPPPP
Oyogurt()  detail	OKTPRPPP
Oyogurt()  fruit()	PUMPOPPP
Oyogurt() ^ ^	OWNOMPPP
Oyogurt(-  yogurt--	OWNONOPO
Oyogurt-) ^ ^	JVPPQPPP
P#0/00  full	LPOPTPPP
P#0/04  ground	POMPSPPP
P#01  corn	PUKPPPPP
P#01  donne	UMOPOPPP
P#01  go	TLPPPPPP
P#01  mochi	PKUPPPPP
P#01  nest	UMNPPPPP
P#01  pav	PQOPPPPP
P#01  pita	PLTPPPPP
P#01  roll	WKOPOPPP
P#01  t	ULOPOPPP
P#01  topping	NLWPOPPP
P#02  #02	UPPPPPLP
P#02  #w2	PLPPPUPP
P#02  biscuit	UMOPOPPP
P#02  carrot	PLUPPPPP
P#02  fishball	PNRPPPPP
P#02  frozen	PKVPPPPP
P#02  mandu	PVJPPPPP
P#02  more	VKOPPPPP
P#02  nos	WLOPNPPP
P#02  orange	QLSPPPPP
P#02  pav	PJVPPPPP
P#02  pod	WJPPPPPP
P#02  rasher	UKQPOPPP
P#02  seed	XHPPPPPP
P#02  spicy	OQLPUPPP
P#02  spray	VLOPOPPP
P#02  t	WJPPPPPP
P#02  tender	LTPPPPPP
P#02  tostada	PULPPPPP
P#02  ula	UKPPPPPP
P#02  vrat	KUPPPPPP
P#02  wrap	RKTPPPPP
P#02 colon #01	SPPPSKPP
P#02 with coconut	PSMPPPPP
P#03 and a	MPPPPSPP
P#03 colon #02	UPPPPNNP
P#04  day	KPPPUPPP
P#04  my	KPSPQPPP
P#exact  #exactg	RPPPPTKP
P#exact  arborio	PMSPPPPP
P#exact  baked	JSSPPPPP
P#exact  bottle	NMPPPUQP
P#exact  brewed	MTPPPPPP
P#exact  broccoli	PLTPPPPP
P#exact  buttery	UKPPPPPP
P#exact  chewy	UKPPPPPP
P#exact  chia	PMSPPPPP
P#exact  crisp	RPPPPPPP
P#exact  diet	PXIPPPPP
P#exact  dry	OMUPPPPP
P#exact  extra	KRSPPPPP
P#exact  falafel	PSNPPPPP
P#exact  fiber	SMPPPPPP
P#exact  fresh	OKVPPPPP
P#exact  greek	PKUPPPPP
P#exact  homemade	LUPPPPPP
P#exact  jumbo	PRTPPJPP
P#exact  kernel	NMUPPPPP
P#exact  lb	PUPPPLPP
P#exact  mixed	MRQPPPPP
P#exact  onion	PTLPPPPP
P#exact  pepper	WJOPPPPP
P#exact  podded	NNTPPPPP
P#exact  proat	UKPPPPPP
P#exact  protein	UQKPPPPP
P#exact  rice	PNTPOPPP
P#exact  roasted	PVKPPPPP
P#exact  sauteed	OULPPPPP
P#exact  serving	OMPPPVPP
P#exact  silky	SMPPPPPP
P#exact  skinless	PPJVPPPP
P#exact  slice	PMPPPSQP
P#exact  small	PTPPPLPP
P#exact  smoked	OKUPPPPP
P#exact  soy	PKUPPPPP
P#exact  sticky	VKPPPPPP
P#exact  sugar	WLMPPPPP
P#exact  syrup	TLPPPPPP
P#exact  tangy	UKPPPPPP
P#exact  unsweetened	PJVPPPPP
P#exact  wholemeal	NVNPOOPP
P#exact  wild	PTLPPPPP
P#exact  yogurt	PLTPPPPP
P#unit  #02	QSPPPOMP
P#unit  #exactg	OPPPPIYP
P#unit  #exactoz	POPPPTMP
P#unit  a	UPPPPKPP
P#unit  bright	TMPPOPPP
P#unit  buttered	OTNPPPPP
P#unit  challah	PLTPPPPP
P#unit  charred	VKPPPPPP
P#unit  cheese	PSMPPPPP
P#unit  chocolate	PULPPPPP
P#unit  chunky	TLPPPPPP
P#unit  cold	VKOPPPPP
P#unit  cottage	PORPPPPP
P#unit  cut	LTPPPPPP
P#unit  espresso	PMSPPPPP
P#unit  extra	IRUPPPPP
P#unit  french	PTMPOPPP
P#unit  from	SMPPPPPP
P#unit  garlicky	SMPPPPPP
P#unit  his	SNPPPPPP
P#unit  hl	NTOPPPPP
P#unit  isolate	ONSPPPPP
P#unit  large	PVPPPMMP
P#unit  oat	PLVPNPPP
P#unit  pizza	MUOPPPPP
P#unit  smoked	OUMPPPPP
P#unit  smoky	TMPPPPPP
P#unit  sourdough	PNSPPPPP
P#unit  spicy	LMWPPPPP
P#unit  thin	PUNPONPP
P#unit  vinaigrette	PMSPPPPP
P#w0  #w1	UPPPPNNP
P#w0  coffee	NPSPPPPP
P#w0  egg	PKUPPPPP
P#w0  lemon	PLUPPPPP
P#w0  lemonade	NNUOPPPP
P#w0  milk	NNVOOPPP
P#w0  noodle	UOLOQPPP
P#w0  rice	RMJOWPPP
P#w0  roll	TLPPPPPP
P#w0  romaine	SMPPPPPP
P#w0  strength	JROPTPPP
P#w1  batata	PLTPPPPP
P#w1  energy	PPPPUPMO
P#w1  ripe	UOLPPPPP
P#w2  season	KPOPVPPP
P#w2  soft	UKPPPPPP
P#w2  tomato	SLSPMPPP
P^  #unitclove	PUPPPKPP
P^  #unitpot	PUPPPKPP
P^  #w0a	MNPPPVPP
P^  #w0shared	OOPPPSPN
P^  100%	TLPPPPPP
P^  30%	SMPPPPPP
P^  5	TLPPPPPP
P^  50%	TLPPPPPP
P^  aunitside	TPPPPLPP
P^  b	SMPPPPPP
P^  baby	UKPPPPPP
P^  banana	LTPPPPPP
P^  benedict	UKPPPPPP
P^  bfast	UKPPPPPP
P^  bit	TOPPPMPP
P^  blood	UKPPPPPP
P^  bourke	LTPPPPPP
P^  brain	SMPPPPPP
P^  burrito	NRPPPPPP
P^  candy	TLPPPPPP
P^  carrot	TMPPPPPP
P^  cereal	MSPPPPPP
P^  champagne	UKPPPPPP
P^  chippy	KUPPPPPP
P^  club	JVPPPPPP
P^  combo	JVPPPPPP
P^  costa	VJPPPPPP
P^  costco	TLPPPPPP
P^  crabby	TLPPPPPP
P^  crispy	KUPPPPPP
P^  cu	LTPPPPPP
P^  cutting	SMPPPPPP
P^  dabba	WIPPPPPP
P^  dessert	TLPPPPPP
P^  dinner	WJPPPPPP
P^  dr	TLPPPPPP
P^  elevense	UKPPPPPP
P^  extra	MSPPPPPP
P^  free	TLPPPPPP
P^  frozen	MSPPPPPP
P^  fry	LUPPPPPP
P^  full	JVPPPPPP
P^  g	MTPPPOPP
P^  gate	SMPPPPPP
P^  girl	UKPPPPPP
P^  grande	NOPPPTPP
P^  gs	HXPPPPPP
P^  gujju	LTPPPPPP
P^  half	TLPPPPPP
P^  harmless	MTPPPPPP
P^  hoesik	TLPPPPPP
P^  homemade	TLPPPPPP
P^  hong	KUPPPPPP
P^  innocent	KUPPPPPP
P^  inside	JVPPPPPP
P^  item	UPPPPKPP
P^  kena	SMPPPPPP
P^  kiwi	TLPPPPPP
P^  konbini	KUPPPPPP
P^  layover	TLPPPPPP
P^  leftover	VJPPPPPP
P^  lemon	LTPPPPPP
P^  london	KUPPPPPP
P^  louisa	KUPPPPPP
P^  made	TMPPPPPP
P^  madeleine	VJPPPPPP
P^  manner	LUPPPPPP
P^  marigold	LTPPPPPP
P^  meal	TMPPPPPP
P^  medium	OOPPPSPP
P^  mon	TLPPPPPP
P^  mr	TLPPPPPP
P^  mtr	LTPPPPPP
P^  mug	LVPPPMPP
P^  natto	MSPPPPPP
P^  new	TLPPPPPP
P^  nyonya	KUPPPPPP
P^  office	VKPPPPPP
P^  olive	UKPPPPPP
P^  open	LTPPPPPP
P^  pad	MSPPPPPP
P^  payday	UKPPPPPP
P^  piece	UMPPPOPP
P^  poppy	TMPPPPPP
P^  potato	LTPPPPPP
P^  q	RNPPPPPP
P^  quest	MTPPPPPP
P^  red	VKOPPPPP
P^  rokeby	NRPPPPPP
P^  saffola	LTPPPPPP
P^  sahur	TLPPPPPP
P^  salad	NSPPPPPP
P^  salt	MSPPPPPP
P^  saw	TLPPPPPP
P^  scroll	MSPPPPPP
P^  shady	UKPPPPPP
P^  sheet	LVPPPNPP
P^  short	WJPPPPPP
P^  sour	WJPPPPPP
P^  sticky	MSPPPPPP
P^  surf	MSPPPPPP
P^  sweet	ULOPPPPP
P^  tall	NOPPPTPP
P^  tea	UKPPPPPP
P^  tropical	MSPPPPPP
P^  tuna	MNUPPPPP
P^  twice	LTPPPPPP
P^  twining	LTPPPPPP
P^  upper	LUPPPPPP
P^  veal	NRPPPPPP
P^  vegetarian	LTPPPPPP
P^  warm	JVPPPPPP
P^  wheat	NTPPOPPP
P^  wholefood	SMPPPPPP
P^  wine	TLPPPPPP
P^  zi	SMPPPPPP
P^  上班摸	TLPPPPPP
P^  夜	VJPPPPPP
P^  妈妈	TLPPPPPP
P^  小龙虾	UKPPPPPP
P^  昼	UKPPPPPP
P^  黑	LTPPPPPP
P^  야식	SMPPPPPP
P^ with a	UPPPPLPP
Pa  alien	MPOPTPPP
Pa  baked	NSPPPPPP
Pa  beef	NNTPPPPP
Pa  big	UKPPPPPP
Pa  black	LUOPPPPP
Pa  bun	PPQPOPPP
Pa  cereal	VJPPPPPP
Pa  coconut	SQMPOPPP
Pa  crackling	UKPPPPPP
Pa  crisp	TMPPPPPP
Pa  deep	VJPPPPPP
Pa  dream	UKPPPPPP
Pa  everything	MOOPTPPP
Pa  extra	ULOPPPPP
Pa  flour	PMSPPPPP
Pa  free	VJPPPPPP
Pa  frozen	KSQPPPPP
Pa  full	UKPPPPPP
Pa  go	LPPPTPPP
Pa  juicy	TNOPPPPP
Pa  kiwi	NROPPPPP
Pa  lemon	RPNPPPPP
Pa  mugful	ULPPPPPP
Pa  nana	LTPPPPPP
Pa  nip	UKPPPPPP
Pa  papad	PKUPPPPP
Pa  plain	KPUPPPPP
Pa  poached	OVKPPPPP
Pa  potato	NMTPQPPP
Pa  ramekin	SMPPPPPP
Pa  rice	XKNPPPPP
Pa  sausage	PKUPPPPP
Pa  schmear	UKPPPPPP
Pa  second	WLOPNPPP
Pa  sizzling	TLPPPPPP
Pa  sliced	NUNPPPPP
Pa  steaming	TLPPPPPP
Pa  stroopwafel	MTPPPPPP
Pa  sub	MNVPPPPP
Pa  taste	UKPPPPPP
Pa  ting	LUOPPPPP
Pa  toasted	LSRPPPPP
Pa  warm	VLOPPPPP
Pa  white	MQRPPPPP
Palcohol()  #02size	PPPPPULP
Palcohol()  #w0half	TPOPPNPP
Palcohol()  battered	PMLPWPPP
Palcohol()  cheese	PUPPLPPP
Palcohol()  dry	SPJPTPPP
Palcohol()  lime	PSRPKPPP
Palcohol()  no	KPPPUPPP
Palcohol()  peach	POUPLPPP
Palcohol()  soda	PMPPSPPP
Palcohol()  strawberry	POKPVPPP
Palcohol()  syrup	PPJPVPPP
Palcohol() comma #w0half	UPPPPMOP
Palcohol() comma white	PNVPLPPP
Palcohol() with a	VPPPPJPP
Palcohol-)  #02	UPPPOQKP
Palcohol-)  #04	LPPPUPOP
Palcohol-)  black	PMVPMPPP
Palcohol-)  lime	PLNPVPPP
Palcohol-)  vodka	PNWPKPPP
Palcohol-)  water	PNMPUPPP
Palcohol-) and aunitbit	VPPPPJPP
Pasize  egg	PLTPPPPP
Paunit  #02	OVPPPLPP
Paunit  buttery	UKPPPPPP
Paunit  chip	OTMPPPPP
Paunit  cold	XJNPPPPP
Paunit  country	NTOPPPPP
Paunit  creamy	ULPPPPPP
Paunit  crisp	MUPPOPPP
Paunit  grated	NSPPPPPP
Paunit  roasted	LUPPPPPP
Paunit  silken	TMOPPPPP
Paunit  slow	TLPPPPPP
Paunit  spicy	UKPPPPPP
Paunit  tomato	VNMPPPPP
Paunit  unsweetened	OTOPPPPP
Pbean()  #01	PPPPPUKP
Pbean()  sweet	PUOPLPPP
Pbean()  花	MOPPTPPP
Pbean() comma dried	PPLPTPPP
Pbean() comma rice	PLTPPPPP
Pbean(-  bean	POKPWPPP
Pbean(-  sambal	PUPPKPPP
Pbean-)  fried	PSOPNPPP
Pbread()  #0/001	NOPPUPOP
Pbread()  #0/001/2	NPPPPNUO
Pbread()  #01	RPPPOIVP
Pbread()  #02	NPPPPMUP
Pbread()  #02size	PPPPONTP
Pbread()  #04	TPPPOPOP
Pbread()  #unitslice	PPPPPLUP
Pbread()  #w0half	NPOPONWO
Pbread()  amul	NSPPOPPP
Pbread()  atta	PNNPUPPP
Pbread()  cabbage	PJOPWPPP
Pbread()  egg	PTPPLPPP
Pbread()  peanut	PVNPLPPP
Pbread()  plain	SRLPOPPP
Pbread()  salad	PUPPKPPP
Pbread()  scooped	NNWPMPPP
Pbread() and fried	TPLPOPPP
Pbread() colon #01	OPPPONUP
Pbread() colon #02	OPPPPMUP
Pbread() comma marble	OPLPUPPP
Pbread() comma small	OPOPXOLO
Pbread() with bacon	PLTPPPPP
Pbread() with egg	PKVPOPPP
Pbread(-  butter	PUPPKPPP
Pbread-)  #01	OPPPPHYP
Pbread-)  #02	OPPPOHZP
Pbread-)  #unitslice	PPPPPMTP
Pbread-)  toasted	LOUPPPPP
Pbread-) and a	MPPPPTPP
Pbread-) with lox	PSMPPPPP
Pbread-) with tofu	PVJPPPPP
Pbread--  kaya	PPTPLPPP
Pcafe()  #02	PPPPQTKP
Pcafe()  #unitshot	PPUPPPKP
Pcafe()  #w0half	SPQPORLP
Pcafe()  #w2	POVPPNLP
Pcafe()  brewed	SPOPNPPP
Pcafe()  drink	LPPPUPPP
Pcafe()  large	PPPPOOSP
Pcafe()  less	OPTPMPPP
Pcafe()  medium	PPOPJMZP
Pcafe()  nonfat	OPTPNPPP
Pcafe()  oat	PMOPUPPP
Pcafe()  orange	PNMPUPPP
Pcafe()  quartersugar	OPTPNPPP
Pcafe()  regular	OPVPNPMP
Pcafe()  sugarfree	MPYQJPPP
Pcafe()  tea	PLPPUPPP
Pcafe() comma black	PNVPLPPP
Pcafe() with a	TPPPOMPP
Pcafe() with milk	NUPPNPPP
Pcafe() with sugar	OTRPKPPP
Pcafe-)  #02	PPUPSNJP
Pcafe-)  #03	UPPPOPMP
Pcafe-)  #04	OPUPNPOP
Pcafe-)  #unitpump	PPWPONLP
Pcafe-)  #w0half	UPOPPPLP
Pcafe-)  #w1	RPSPPOLP
Pcafe-)  almond	PLVPOPPP
Pcafe-)  bagel	PUPPKPPP
Pcafe-)  brewed	UPLPOPPP
Pcafe-)  cherry	PMWPLPPP
Pcafe-)  gao	KPSPSPPP
Pcafe-)  hot	LPWPNPPP
Pcafe-)  m	TPNPOPPP
Pcafe-)  no	VPNPLPPP
Pcafe-)  nonfat	NPYPJPPP
Pcafe-)  small	PPOPONUP
Pcafe-)  splash	PPPPOTNP
Pcafe-)  sugarfree	OOTONPPP
Pcafe-)  tall	PPOPOLWP
Pcafe-)  unsweetened	MOORSPPP
Pcafe-) and a	XPPPPIPP
Pcafe-) comma earl	PMSPPPPP
Pcafe-) with nondairy	PPLPTPPP
Pcafe-) with soy	OJXPOPPP
Pcereal()  #unitbowl	PPPPPKVP
Pcereal()  soaked	TPNPOPPP
Pcereal() and honey	PLPPTPPP
Pcereal() with boiling	MOTPPPPP
Pcereal() with honey	PRNPPPPP
Pcereal() with hot	PLVPOPPP
Pcereal() with milk	PSMPQPPP
Pcereal() with vegetable	PLUPOPPP
Pcereal(- with water	PPUPKPPP
Pcereal-)  #02	PPPPPLTP
Pcereal-)  #exactg	PPPPOMUP
Pcereal-)  #unitcup	PPPPPLTP
Pcereal-) with 2%	PUMPNPPP
Pcereal-) with nonfat	OVNPMPPP
Pchatter  #exactg	KPPPPTRQ
Pchatter  #exactlb	SPPPPOOP
Pchatter  #unitcup	KOOPPRUP
Pchatter  #unitplate	OPPPPPNS
Pchatter  #unitslice	SPPPPJUN
Pchatter  #w0a	SPOPPNMT
Pchatter  #w0shared	LPPPPVNQ
Pchatter  #w0split	JPOPPVPQ
Pchatter  #w0third	PPPPPNTP
Pchatter  #w0three	SPOPPNUJ
Pchatter  #w1size	NOPPPUOP
Pchatter  #w5	WMPPPNOO
Pchatter  almond	MVKPSPPP
Pchatter  aunitbit	TPPPPOMP
Pchatter  aunitbite	LPPPPSRO
Pchatter  aunitbox	VPPPPNMO
Pchatter  aunitcan	OOPPPUMP
Pchatter  aunitglass	OPPPPOSO
Pchatter  aunitside	WPPPPNMO
Pchatter  banana	ZGOPPPPP
Pchatter  biryani	UKPPPPPP
Pchatter  bowl	TNOPMOSO
Pchatter  bread	RLTOOPPP
Pchatter  broth	MPPUOPPP
Pchatter  butter	RNNOSPPP
Pchatter  cheesecake	SNOPPPPP
Pchatter  chicken	OROORPPP
Pchatter  chili	SOIPUPPP
Pchatter  chip	VLPNQPPP
Pchatter  cocoa	TOMPPPPP
Pchatter  coffee	MWLPPPPP
Pchatter  combo	PPPPPPPP
Pchatter  cooked	NNSPQPPP
Pchatter  cucumber	KVPPPPPP
Pchatter  date	ROPPPPPP
Pchatter  dry	NTMPRPPP
Pchatter  eggnog	LTPPPPPP
Pchatter  fat	NPPPTPPP
Pchatter  flapjack	KUPPPPPP
Pchatter  fried	WJQPPPPP
Pchatter  grape	IXOPPPPP
Pchatter  green	NOLPWPPP
Pchatter  grilled	LUPPOPPP
Pchatter  ham	QMTOOPPP
Pchatter  hot	UKOPPPPP
Pchatter  iced	KRQPRPPP
Pchatter  icing	MTMRPPPP
Pchatter  jo	ULOPPPPP
Pchatter  juice	UOMPOPPP
Pchatter  kimchi	UMMPRPPP
Pchatter  krispykreme	KVPPPPPP
Pchatter  lamb	VMMPPPPP
Pchatter  lowsugar	PPJPVPPP
Pchatter  matcha	ULOPPPPP
Pchatter  meal	VPPPKPPP
Pchatter  milk	TMTOMPPP
Pchatter  minced	MPSPPPPP
Pchatter  mini	JXPPOPPP
Pchatter  mom	LPPPTPPP
Pchatter  munchy	TLPPPPPP
Pchatter  oyster	WKOPPPPP
Pchatter  papaya	KRRPQPPP
Pchatter  peanut	PSOOPPPP
Pchatter  pepperoni	PPWPIPPP
Pchatter  pie	UMOPOPPP
Pchatter  piece	MOOPPTRP
Pchatter  plain	KUQPOPPP
Pchatter  portion	MPPPPPTP
Pchatter  pumpkin	KPUPPPPP
Pchatter  quinoa	PTLPPPPP
Pchatter  rajma	KUPPPPPP
Pchatter  ramen	SMPPPPPP
Pchatter  ratatouille	NSPPPPPP
Pchatter  rice	KTQOQPPP
Pchatter  roti	TJPPSPPP
Pchatter  salmon	IXNPRPPP
Pchatter  salted	OPMPUPPP
Pchatter  scoop	KOPPSPTP
Pchatter  slice	JPPPOTSP
Pchatter  spring	SRLPPPPP
Pchatter  temperature	MPPPSPPP
Pchatter  to	LPPPTPPP
Pchatter  waffle	TMPPPPPP
Pchatter  was	TPPPMPPP
Pchatter  watermelon	LTLPSPPP
Pchatter  whole	KOOPRSRP
Pchatter colon #01	LPPPPTPP
Pchatter comma #01	NPPPPNUP
Pchatter stop #w0half	OPPPPRJU
Pchatter with aunitbowl	KPPPPVOP
Pchatter with aunitpinch	VPPPPJPP
Pchatter with bacon	PMSPPPPP
Pchatter with chicken	OOOPTPPP
Pchatter with egg	TNPPPPPP
Pchatter with extra	RPNPPPPP
Pchatter with mango	PTLPPPPP
Pchatter with meat	PPMPSPPP
Pchatter with milk	OJXPOPPP
Pchatter with oil	OPMPTPPP
Pchatter with olive	PTMPPPPP
Pcheese()  baked	TNMPRPPP
Pcheese()  fig	PTMPNPPP
Pcheese()  filled	HPPPXPPP
Pcheese()  flavored	KPPPUPPP
Pcheese()  mushroom	PTPPMPPP
Pcheese()  salad	PJPPVPPP
Pcheese()  slice	PPPPUPKP
Pcheese()  tomato	PSOPNPPP
Pcheese() and tomato	OTPPNPPP
Pcheese() comma #w0half	PPPPPPKV
Pcheese() with a	IPPPTSPP
Pcheese(-  cheese	OOJPXPPP
Pcheese-)  cottage	PMPPTPPP
Pcheese-) with gelatin	PNOPTPPP
Pcured()  #unitslice	PPPPPLTP
Pcured()  avocado	PMPPSPPP
Pcured()  cheese	PLPPTPPP
Pcured()  gravy	PNPPRPPP
Pcured()  gruyere	POMPTPPP
Pcured()  sauerkraut	PRSPLPPP
Pcured() comma cheese	PUPPKPPP
Pcured() with a	LPPPOUPP
Pcured() with soy	PLOPUPPP
Pcured-)  pepper	PUOPMPPP
Pcured-) and egg	PLPPTPPP
Pcured-) with a	QPPPSLPP
Pdetail  #05	MOPPPPPU
Pdetail  #exactg	SPPPPORN
Pdetail  #w0half	NPVPPMPP
Pdetail  a	OOPOQPSO
Pdetail  added	LPPPUPPP
Pdetail  baguette	PSPPMPPP
Pdetail  banana	NQOPSPPP
Pdetail  beef	OPMPUPPP
Pdetail  bread	VNPOMPPP
Pdetail  brown	POOPSPPP
Pdetail  by	LPPPTPPP
Pdetail  cabbage	OKPPVPPP
Pdetail  carrot	RMMPTPPP
Pdetail  cauliflower	PMPPSPPP
Pdetail  egg	MTONRPPP
Pdetail  firm	PONPSPPP
Pdetail  fish	SMNPRPPP
Pdetail  for	TPPPMPPP
Pdetail  fresh	LVPPNPPP
Pdetail  fried	NWKPPPPP
Pdetail  grass	PRSPLPPP
Pdetail  green	PMMPVPPP
Pdetail  hot	RKPOSPPP
Pdetail  iced	NOWRKPPP
Pdetail  juice	VPPPJPPP
Pdetail  l	OPOPNPUO
Pdetail  large	OPOPMPUP
Pdetail  m	VPNPLPPP
Pdetail  mango	MULPRPPP
Pdetail  margarita	TMPPOPPP
Pdetail  mozzarella	POMPTPPP
Pdetail  pav	NUNPNPPP
Pdetail  peanut	PQIPWPPP
Pdetail  popcorn	PNPPRPPP
Pdetail  pork	PSGPVPPP
Pdetail  rice	PHQPWPPP
Pdetail  sesame	PPMPTPPP
Pdetail  shrimp	PPLPTPPP
Pdetail  soup	KSTPNPPP
Pdetail  soy	PPLPTPPP
Pdetail  sweet	NNOPVPPP
Pdetail  tau	PTNPOPPP
Pdetail  tofu	ORKPTPPP
Pdetail  trimmed	NPMPUPPP
Pdetail  tuna	PPMPSPPP
Pdetail  turkey	TLQPPPPP
Pdetail  vanilla	PPLPTPPP
Pdetail  vegetable	NSMPSPPP
Pdetail  weight	TPPPLPPP
Pdetail  white	OPJPXPPP
Pdetail  wholemeal	PTOPNPPP
Pdetail  yolk	OPMPTPPP
Pdetail and boiled	PPLPUPPP
Pdetail and not	MPPPSPPP
Pdetail and sweet	TOOPOPPP
Pdetail colon nonfat	OPMPUPPP
Pdetail comma #exactg	MPPPPOVN
Pdetail comma black	PPLPUPPP
Pdetail comma masoor	PMOPTPPP
Pdetail comma mixed	PMOPUPPP
Pdetail comma peeled	PPMPTPPP
Pdetail comma pre	LPPPTPPP
Pdetail comma small	PPOPUONP
Pdetail stop #exactg	PPPPPNUN
Pdetail with butter	PSJPTPPP
Pdetail with cheese	POLPUPPP
Pdetail with oil	POLPVPPP
Pdetail with sugar	OKQPUPPP
Pdish()  #01	PPPPPQPP
Pdish()  #02	KPPPTLUP
Pdish()  #03	OPPPMMWP
Pdish()  #05	VPPPLPNP
Pdish()  #unititem	TPPPPLPP
Pdish()  #w0half	QPVPNLQN
Pdish()  #w1	LPPPONXP
Pdish()  #w2	OOPPKRUP
Pdish()  batch	UPOPLPPP
Pdish()  beef	PLPPTPPP
Pdish()  chicken	PTLPQPPP
Pdish()  daikon	PLVPNPPP
Pdish()  energy	PPPPOPRO
Pdish()  filled	TPPPLPPP
Pdish()  fried	PULPOPPP
Pdish()  garlic	PSRPLPPP
Pdish()  item	TPPPMPOP
Pdish()  kimchi	PPJPVPPP
Pdish()  lamb	POVPKPPP
Pdish()  less	MPTPNPPP
Pdish()  marinara	PLPPTPPP
Pdish()  mini	SPNPKPUP
Pdish()  paisa	NOPPTPPP
Pdish()  pork	PPUPKPPP
Pdish()  regular	OPLPLO[P
Pdish()  restaurant	TPPPLPPP
Pdish()  rice	SPTPIPPP
Pdish()  salad	PUPPKPPP
Pdish()  salmon	MSSPMPPP
Pdish()  simmered	UOPPMPPP
Pdish()  skillet	OOMPUPPP
Pdish()  skinless	OOPVMPPP
Pdish()  small	RPRPLNSO
Pdish()  spicy	KPWPNPPP
Pdish()  spinach	PNUPMPPP
Pdish()  tuna	POUPKPPP
Pdish() and potato	PLOPUPPP
Pdish() and rice	OVPPKPPP
Pdish() comma chicken	POTPNPPP
Pdish() comma georgia	TONPNPPP
Pdish() comma no	JPPPVPPP
Pdish() with a	LPPPOUPP
Pdish() with andouille	OMUPPPPP
Pdish() with bean	PMLPWPPP
Pdish() with cheese	PTMPOPPP
Pdish() with coconut	PSMPPPPP
Pdish() with cook	MPNPUPPP
Pdish() with cucumber	PKUPPPPP
Pdish() with curtido	LTPPPPPP
Pdish() with custard	OMTPPPPP
Pdish() with dal	TLPPPPPP
Pdish() with fried	PWJPPPPP
Pdish() with glass	PLUPPPPP
Pdish() with lettuce	PTLPPPPP
Pdish() with meat	OOOPSPPP
Pdish() with mushroom	PKQPSPPP
Pdish() with pickled	PJVPPPPP
Pdish() with salad	PWIPPPPP
Pdish() with toor	PLTPPPPP
Pdish() with tuna	PMTPOPPP
Pdish() with youtiao	PLTPPPPP
Pdish(-  box	UOPPMPPP
Pdish(-  chicken	POMPTPPP
Pdish(-  dal	PLMPXPPP
Pdish(-  dry	PPUPKPPP
Pdish(-  jalebi	PTPPLPPP
Pdish(-  noodle	MRTPMPPP
Pdish(-  rice	PVSPHPPP
Pdish(-  salad	MVOPNPPP
Pdish(-  toast	PSSPJPPP
Pdish(- and cheese	PKPPVPPP
Pdish(- and gravy	PUPPKPPP
Pdish(- and potato	PUPPKPPP
Pdish(- and rice	PRPPNPPP
Pdish(- and vegetable	PURPIPPP
Pdish-)  #0/001/3	PPPPNOTP
Pdish-)  #04	TPOPMPQP
Pdish-)  #w0half	PPUPNMSO
Pdish-)  2	PMUPNPPP
Pdish-)  air	MSPPPPPP
Pdish-)  ayam	PKPPUPPP
Pdish-)  baguette	PNOPSPPP
Pdish-)  box	OPOPVOMP
Pdish-)  brown	OMWPNPPP
Pdish-)  chip	PVNPMPPP
Pdish-)  cooked	WPKPOPPP
Pdish-)  cup	PPPPIPXP
Pdish-)  dry	KPVPOPPP
Pdish-)  edamame	PVKPPPPP
Pdish-)  egg	PTRPJPPP
Pdish-)  frozen	YOIPPPPP
Pdish-)  ginger	PVOPLPPP
Pdish-)  homemade	TOQPLPPP
Pdish-)  ikan	PMSPPPPP
Pdish-)  jacket	PLPPTPPP
Pdish-)  leftover	TPNPOPPP
Pdish-)  mac	OVPPKPPP
Pdish-)  meal	JPPPVPPP
Pdish-)  nduja	PNNPTPPP
Pdish-)  no	TPOPMPPP
Pdish-)  noodle	PKSPSPPP
Pdish-)  pasta	PKPPVPPP
Pdish-)  peda	PNWPKPPP
Pdish-)  pork	PLUPOPPP
Pdish-)  potato	PNUPLPPP
Pdish-)  ready	VOOPLPPP
Pdish-)  rendang	PNTPNPPP
Pdish-)  rice	PUIPRPPP
Pdish-)  salad	PMNPTPPP
Pdish-)  salmon	PNKPWPPP
Pdish-)  set	JONPYPPP
Pdish-)  skinless	KOOWPPPP
Pdish-)  small	RPOPNNUO
Pdish-)  steamed	LNWPOPPP
Pdish-)  stirfry	SLNPSPPP
Pdish-)  vegetable	RQTPIPPP
Pdish-)  white	NQVPLPPP
Pdish-) and a	LPPPOUPP
Pdish-) and pickled	OUOPMPPP
Pdish-) and pork	PVOPKPPP
Pdish-) and salty	OTPPMPPP
Pdish-) colon #02	OPOPOVNP
Pdish-) colon #exactg	PPPPPQMS
Pdish-) comma #02	NPPPOUNP
Pdish-) comma a	LPPPOPWP
Pdish-) comma battered	PPMPTPPP
Pdish-) comma bean	PLTPPPPP
Pdish-) comma glutinous	PLTPPPPP
Pdish-) comma ingredient	UPNPNPPP
Pdish-) comma small	OPOPPOOU
Pdish-) comma spicy	PLTPPPPP
Pdish-) comma vegetarian	PRKPTPPP
Pdish-) with bacon	PRKPSPPP
Pdish-) with bamboo	PVKPPPPP
Pdish-) with chai	PLTPPPPP
Pdish-) with consomme	OUMPPPPP
Pdish-) with cranberry	PMTPPPPP
Pdish-) with fam	UNNPPPPP
Pdish-) with fried	PZGPOPPP
Pdish-) with garlic	PVJPPPPP
Pdish-) with leftover	TOMPPPPP
Pdish-) with light	PPKPUPPP
Pdish-) with mash	PUKPPPPP
Pdish-) with parmesan	PTMPPPPP
Pdish-) with pepper	PLTPPPPP
Pdish-) with pulled	PMSPPPPP
Pdish-) with soy	PYIPOPPP
Pdish-) with up	TPMPOPPP
Pdish--  ayam	PXPPIPPP
Pdish--  dry	PPWPIPPP
Pdish--  rice	PUOPNPPP
Pdish--  vegetable	PPUPKPPP
Pdish-- and pea	PHPPXPPP
Pdrink()  can	OPPPLPUP
Pdrink()  chestnut	PPKPVPPP
Pdrink()  cracker	PMPPTPPP
Pdrink()  free	MPOPTPPP
Pdrink()  iced	OMKOZPPP
Pdrink()  key	PPVPKPPP
Pdrink()  lowsugar	OPVPKPPP
Pdrink()  only	UOPPLPPP
Pdrink()  pack	OPPPUPLP
Pdrink()  zero	NOOPTPPP
Pdrink-)  #02	SPPPSPJP
Pdrink-)  boiled	UPLPPPPP
Pdrink-)  drink	KPPPVPPP
Pdrink-)  orange	PMVPMPPP
Pdrink-)  sweet	NOVPMPPP
Pdrink-)  zero	MPMPVPPP
Pdrink-) and a	TPPPPLPP
Pegg()  #01	OPPPPKVP
Pegg()  #exactg	PPPPPTLP
Pegg()  #w0half	PPOPUQLP
Pegg()  #w1	MPPPPPTP
Pegg()  avocado	PSPPNPPP
Pegg()  cheese	PKRPSPPP
Pegg()  fried	LNQPUPPP
Pegg()  gravy	PPKPVPPP
Pegg()  masin	OOMPTPPP
Pegg()  small	PPPPPRLS
Pegg()  spinach	PLOPUPPP
Pegg() and feta	PVLPNPPP
Pegg() with bacon	PTLPOPPP
Pegg() with cheese	PMOPUPPP
Pegg() with tomato	PLQPSPPP
Pegg(-  egg	QOLPUPPP
Pegg-)  #unitslice	PPPPPVJP
Pegg-)  bacon	POTPMPPP
Pegg-)  pork	PLPPUPPP
Pegg-)  toast	PVPPJPPP
Pegg-)  yolk	OPJPWPPP
Pegg-) and bacon	PMPPTPPP
Pegg-) and roasted	PJPPVPPP
Pegg-) comma scrambled	PPMPTPPP
Pegg-) with a	MPPPPTPP
Pegg-) with spinach	PVLPNPPP
Penergy  #exactg	TPPPPLPP
Penergy comma #exactg	SPPPPNPP
Pfat()  flavored	KPPPUPPP
Pfat-)  shrimp	OMNPVPPP
Pfish()  #exactg	OPPPPOUO
Pfish()  #unitcup	PPPPPUKP
Pfish()  #w2	POPPUONP
Pfish()  avocado	PKOPVPPP
Pfish()  brown	PVMPMPPP
Pfish()  cracker	PMPPTPPP
Pfish()  cucumber	PLQPSPPP
Pfish()  fillet	PPOPTOOP
Pfish()  mayonnaise	PNLPVPPP
Pfish()  sauteed	OTPPNPPP
Pfish()  spread	JPPPVPPP
Pfish()  teriyaki	POMPTPPP
Pfish()  wonton	POMPTPPP
Pfish() comma baked	OOTPNPPP
Pfish() with basil	POLPUPPP
Pfish() with rice	PULPPPPP
Pfish() with tomato	ONSPQPPP
Pfish-) comma papadum	PJVPPPPP
Pfish-) with spinach	PTMPPPPP
Pfood1  a	LPPPSQPP
Pfood1  cooked	RPLPRPPP
Pfood1  feta	PPKPUPPP
Pfood1  piece	LPPPSPSP
Pfood1  raising	MPPPTPPP
Pfood1  roasted	PPUPLPPP
Pfood1  thin	TOPPPMPP
Pfood2  #w1	PPPPTNNP
Pfood2  burrito	UKPPPPPP
Pfood2  buttered	PMUPMPPP
Pfood2  chicken	ONSPPPPP
Pfood2  chocolate	PPMPSPPP
Pfood2  cream	PPWPJPPP
Pfood2  curd	PPKPUPPP
Pfood2  filled	UPPPLPPP
Pfood2  from	TPPPLPPP
Pfood2  garlic	PTPPLPPP
Pfood2  grape	WJOPPPPP
Pfood2  jelly	PPSPMPPP
Pfood2  maple	OTPPMPPP
Pfood2  milk	PPLPTPPP
Pfood2  mushroom	PRKPSPPP
Pfood2  only	JPOPXPPP
Pfood2  orange	POLPVPPP
Pfood2  pea	ONMPVPPP
Pfood2  pork	OPLPUPPP
Pfood2  rice	OLPPUPPP
Pfood2  seed	PPKPUPPP
Pfood2  side	LPPPUPOP
Pfood2  vegetable	ONUPOPPP
Pfood2 comma #02	RPPPPKRP
Pfood2 comma cooked	NPKPWPPP
Pfood2 comma vegetable	PMOPTPPP
Pfood2 with all	LPUPOPPP
Pfood2 with blanket	MONPWPPP
Pfood2 with cheese	POLPTPPP
Pfood2 with milk	PLVPOPPP
Pfood3  #01	PPPPRTKP
Pfood3  #05	NPPPTPOO
Pfood3  #exactml	OPPPOUMP
Pfood3  #unitcup	TPPPPLPP
Pfood3  #w2	PNPPVMOP
Pfood3  bacon	RLNTPPPP
Pfood3  barbecue	NPKPXPPP
Pfood3  bean	NOKPYPPP
Pfood3  butter	PVPPIPPP
Pfood3  chicken	PNIPYPPP
Pfood3  coconut	POVPKPPP
Pfood3  cooked	UOQPKPPP
Pfood3  de	NNLPXPPP
Pfood3  filled	WPPPJPPP
Pfood3  lua	OPMPTPPP
Pfood3  onion	PTPPLPPP
Pfood3  potato	PSMPPPPP
Pfood3  raw	PPTPLPPP
Pfood3  sabzi	PNPPSPPP
Pfood3  sayur	PUOPKPPP
Pfood3  style	JPPPWPPP
Pfood3  sugarfree	LPSORPPP
Pfood3  zucchini	PPTPLPPP
Pfood3 colon #01	OPPPULOP
Pfood3 comma chicken	PPUPLPPP
Pfood3 comma homemade	NPMPUPPP
Pfruit()  #01size	PPPPONSP
Pfruit()  #02	SPPPMOSP
Pfruit()  #exactkg	JPPPOPXP
Pfruit()  #exactlb	LPPPOPUP
Pfruit()  #unitcup	SPPPPQMP
Pfruit()  banana	PLQPSPPP
Pfruit()  black	PUPPKPPP
Pfruit()  blueberry	PTPPLPPP
Pfruit()  chia	PTNPNPPP
Pfruit()  cinnamon	PKOPVPPP
Pfruit()  cream	POLPVPPP
Pfruit()  filled	MPPPSPPP
Pfruit()  honey	PTSPIPPP
Pfruit()  jam	PIKP\\PPP
Pfruit()  jelly	PNLPVPPP
Pfruit()  juice	POMPUPPP
Pfruit()  kinako	OUPPLPPP
Pfruit()  lemon	PNMPUPPP
Pfruit()  mango	PLLPXPPP
Pfruit()  papaya	PTPPLPPP
Pfruit()  plum	PRRPLPPP
Pfruit()  pulp	LPPPUPPP
Pfruit()  salsa	PLMPVPPP
Pfruit()  shortcake	PPNPTPPP
Pfruit()  soda	PQMPSPPP
Pfruit()  tea	OJOPXPPP
Pfruit()  topping	LPPPTPPP
Pfruit()  vanilla	OPMPTPPP
Pfruit()  vibe	MPNPUPPP
Pfruit()  vodka	PMPPSPPP
Pfruit()  water	POSPMPPP
Pfruit()  味	OPMPTPPP
Pfruit() and cream	QSPPMPPP
Pfruit() and mango	PKPPUPPP
Pfruit() and nut	RMOPRPPP
Pfruit() colon #01	MPPPONVP
Pfruit() comma fresh	PPTPLPPP
Pfruit() comma frosted	PPMPSPPP
Pfruit() comma simple	TPNPOPPP
Pfruit() comma skinon	SPSPJPPP
Pfruit() comma sliced	UPLPOPPP
Pfruit() with juice	OOUPMPPP
Pgrain()  #exactg	SPPPONLT
Pgrain()  #unitbowl	PPPPPMWM
Pgrain()  #w0half	OPQPRKUM
Pgrain()  box	OPPPUPMP
Pgrain()  cold	NUNPOPPP
Pgrain()  cooked	LOXPMPPP
Pgrain()  egg	PRRPMPPP
Pgrain()  fried	SPMPPPPP
Pgrain()  milk	PMLPXPPP
Pgrain()  noodle	PPGPZPPP
Pgrain()  paper	KPOPWPPP
Pgrain()  salad	PLPPTPPP
Pgrain()  small	OPOPNOWN
Pgrain()  tofu	PSOPNPPP
Pgrain() comma diet	OPMPTPPP
Pgrain() with tuna	PTLPPPPP
Pgrain(-  rice	QQLPTPPP
Pgrain-)  #01	PPPPPKUP
Pgrain-)  #unitbowl	PPPPPNTN
Pgrain-)  ayam	PUMPMPPP
Pgrain-)  broth	POVPKPPP
Pgrain-)  chicken	PUNPMPPP
Pgrain-)  sausage	PMLPWPPP
Pgrain-) comma baked	PPKPUPPP
Pgrain-) comma cooked	PPVPJPPP
Pgrain-) comma long	MPNPVPPP
Pgrain-) with corn	PLPPTPPP
Pgrain-) with tomato	PMOPUPPP
Pmeasure  #03	PPOPVNMP
Pmeasure  #w0half	RPPPPLSO
Pmeasure  #w1	UPPPPNMP
Pmeasure  bowl	PNOOLQTS
Pmeasure  bread	NUPOOPPP
Pmeasure  cheese	VKPPPPPP
Pmeasure  cold	TLPPPPPP
Pmeasure  crust	NONOWPPP
Pmeasure  filled	TPPPLPPP
Pmeasure  from	TPPPLPPP
Pmeasure  potato	TNONQPPP
Pmeasure  rice	OMSPRPPP
Pmeasure  small	SPPPRPMN
Pmeasure  up	LPPPTPPP
Pmeasure  vanilla	PPWPJPPP
Pmeasure  white	POKPVPPP
Pmeasure comma unsweetened	PPMPTPPP
Pmeat()  #05	OPPPNPTP
Pmeat()  #unitbowl	PPPPPTLP
Pmeat()  #unitcup	PPPPPUKP
Pmeat()  #unitpiece	PPPPPIWP
Pmeat()  #unitslice	PPPPPKUP
Pmeat()  all	LPWPMPPP
Pmeat()  avocado	PLQPTPPP
Pmeat()  bone	NPOPTPPP
Pmeat()  cabbage	PVPPJPPP
Pmeat()  cheese	PNTPOPPP
Pmeat()  cucumber	PUMPOPPP
Pmeat()  cutlet	OPJPWPPP
Pmeat()  dinner	IPPPWPPP
Pmeat()  filling	VPOPKPPP
Pmeat()  flavored	KPPPVPPP
Pmeat()  lettuce	PKPPUPPP
Pmeat()  pepper	PMOPTPPP
Pmeat()  pesto	PMPPTPPP
Pmeat()  ragu	PPLPTPPP
Pmeat()  roti	PUPPKPPP
Pmeat()  sambar	PKPPUPPP
Pmeat()  sauce	PPLPTPPP
Pmeat()  shank	PPKPUPPP
Pmeat()  shio	PSSPKPPP
Pmeat()  skinless	OPPULPPP
Pmeat()  slice	PPNPXMMO
Pmeat()  small	PPPPNLVP
Pmeat()  spinach	PKPPUPPP
Pmeat()  teriyaki	PNMPUPPP
Pmeat()  tomato	PLMPWPPP
Pmeat()  yolk	PPUPKPPP
Pmeat() and pork	PPLPUPPP
Pmeat() comma cooked	PPJPVPPP
Pmeat() comma cut	OPSPNPPP
Pmeat() comma skinless	PPLRRPPP
Pmeat() comma vegetable	PLOPVPPP
Pmeat() with gravy	PMNPUPPP
Pmeat() with lettuce	PSNPOPPP
Pmeat() with potato	PLOPUPPP
Pmeat() with sweet	SQMPOPPP
Pmeat(-  chicken	NVOPOPPP
Pmeat-)  #02	OPPPNG\\P
Pmeat-)  #03	QPPPOMSP
Pmeat-)  #unitpack	PPPPPMSP
Pmeat-)  #w0half	PPPPPPTL
Pmeat-)  baked	LRSPOPPP
Pmeat-)  breast	PONPTPPP
Pmeat-)  mcdonald	LPPPTPPP
Pmeat-)  plate	OPPPUPMP
Pmeat-)  potato	PUNPMPPP
Pmeat-)  red	NPTPNPPP
Pmeat-)  rice	PIOPXPPP
Pmeat-)  set	LPPPTPPP
Pmeat-) comma coated	MPLPXPPP
Pmeat-) comma grilled	OOUPMPPP
Pmeat-) comma lean	OPTPMPPP
Pmeat-) comma t	PMOPTPPP
Pmeat-) with a	LPPPOUPP
Pmeat-) with fat	PNNPUPPP
Pmeat-) with hot	OLRPTPPP
Pmeat-) with rice	PKPPUPPP
Pmilk()  banana	PUPPKPPP
Pmilk()  ice	PPKPUPPP
Pmilk()  protein	KPPPVPPP
Pmilk-)  #exactml	PPPPPMSP
Pmilk-) colon 2%	OPNPSPPP
Pmilk-) comma unsweetened	NPUPMPPP
Pnut()  #03	PPPPOOTP
Pnut()  bread	PLOPTPPP
Pnut()  breeze	LPPPTPPP
Pnut()  cream	PNJPXPPP
Pnut()  curry	POMPTPPP
Pnut()  green	PTPPLPPP
Pnut()  soy	PLPPTPPP
Pnut() comma chocolate	POLPUPPP
Pnut() comma dry	PLUPOPPP
Pnut-)  #02	OPPPWMNP
Pnut-)  almond	PLQPSPPP
Pnut-)  peanut	PPTPLPPP
Pnut-)  pork	POLPUPPP
Pnut-) and banana	PNPPRPPP
Pnut-) comma lightly	PPUPLPPP
Pnut-) comma without	KPPPVPPP
Ppotato()  energy	PPPPPPLT
Ppotato()  from	LPPPTPPP
Ppotato() with tomato	PMPPSPPP
Ppotato-)  #01	TPPPPRKP
Ppotato-)  bean	PSPPNPPP
Ppotato-) comma fresh	OPHPYPPP
Ppotato-) comma peeled	PPLPTPPP
Ppotato-) with gravy	PTPPMPPP
Ppotato-) with light	POLPWPPP
Psandwich()  animal	MPUPNPPP
Psandwich()  beef	PPTPMPPP
Psandwich()  crisp	OSOPOPPP
Psandwich()  de	TOOPMPPP
Psandwich()  grilled	NMVPPPPP
Psandwich()  jr	MNOPWPPP
Psandwich()  meal	MPPPTPPP
Psandwich()  medium	PPSPLUKP
Psandwich()  pita	PMMPWPPP
Psandwich()  sixinch	PPPPMPTP
Psandwich() comma beef	POVPLPPP
Psandwich() comma small	OOVPPNOP
Psandwich() with tomato	PNOPSPPP
Psandwich() with wheat	OOLPWPPP
Psandwich() with white	POHPYPPP
Psandwich(- with cheese	PNUPMPPP
Psandwich(- with egg	PTOPMPPP
Psandwich(- with toast	ONMPWPPP
Psandwich-)  bacon	POUPLPPP
Psandwich-)  corn	PTRPKPPP
Psandwich-)  egg	PMTPOPPP
Psandwich-)  from	UPOPMPPP
Psandwich-)  iced	PUMPNPPP
Psandwich-)  meal	GPPPYPPP
Psandwich-)  no	NPUPMPPP
Psandwich-) comma #w0half	NPPPOPUN
Psandwich-) with a	UPPPNNPP
Psandwich-) with pickle	PLTPPPPP
Psandwich-) with salad	PVMPMPPP
Psandwich-- with rye	POTPMPPP
Psauce()  #01	PPPPPTLP
Psauce()  #unitslice	PPPPOTJS
Psauce()  broth	PPMPSPPP
Psauce()  chicken	PPHPXPPP
Psauce()  pea	PLPPTPPP
Psauce()  rice	PLMPWPPP
Psauce()  rioja	PMOPTPPP
Psauce()  scooped	TPOPMPPP
Psauce()  small	PPPPOUJS
Psauce() and carrot	PTPPMPPP
Psauce() comma white	POMPUPPP
Psauce() with a	NPPPNUPP
Psauce(- and half	PONPTPPP
Psauce-)  caper	PUOPLPPP
Psauce-)  rice	PSSPKPPP
Psauce-) and onion	PLMPWPPP
Psauce-) comma canned	PPKPVPPP
Psauce-) with a	UPPPOLPP
Pseller  #02	OPPPTONP
Pseller  #04	NOPPVONP
Pseller  #05	MPPPUPOP
Pseller  #w0half	OPPPSKSP
Pseller  #w3	OOPPUOOP
Pseller  beef	NRSPLPPP
Pseller  chicken	PPKPUPPP
Pseller  hot	OOOPSPPP
Pseller  mini	OKOPUSOP
Pseller  no	LPPPTPPP
Pseller  regular	PPOPUONP
Pseller  sixinch	PPPPUOMP
Pseller  small	JPPPWRMP
Pseller  ultimate	NPPPRPPP
Pshake-)  chocolate	PNYPIPPP
Pshake-)  iced	PKSPRPPP
Psnack()  apple	OUOPNPPP
Psnack()  cheddar	PMOPTPPP
Psnack()  cheese	PUOPLPPP
Psnack()  chicken	POWPKPPP
Psnack()  chocolate	PUPPKPPP
Psnack()  corn	PMUPNPPP
Psnack() and cheese	PTPPLPPP
Psnack(-  salad	PPXPHPPP
Psnack(-  salt	PPUPKPPP
Psnack-)  pack	OPOPMPUP
Psoup()  #02	TPPPPPLP
Psoup()  #unititem	PPPPPULP
Psoup()  boiled	RUKPOPPP
Psoup()  bread	PTPPMPPP
Psoup()  fried	PWOPJPPP
Psoup()  noodle	UORPJPPP
Psoup()  only	SPPPNPPP
Psoup()  rice	PVQPIPPP
Psoup()  soup	XRNRFPPP
Psoup()  spicy	OLYPLPPP
Psoup()  走葱	LOPWNPPP
Psoup() with clam	PLTPPPPP
Psoup() with item	NPOPOTPP
Psoup() with rice	OKVPPPPP
Psoup(-  noodle	POVPKPPP
Psoup(-  soup	OONPUPPP
Psoup-)  #01	PPPPPXHP
Psoup-)  #02	PPSPOSKP
Psoup-)  #w0half	OPLPPVRM
Psoup-)  ayam	PNKPWPPP
Psoup-)  chicken	PMWPLPPP
Psoup-)  cup	PPPPKPVP
Psoup-)  dry	MOUPOPPP
Psoup-)  lobster	PMNPUPPP
Psoup-)  steamed	PTLPPPPP
Psoup-)  tomato	PNVPLPPP
Psoup-) comma egg	PJWPPPPP
Psoup-) with ajitama	PLTPPPPP
Psoup-) with fishcake	PLTPPPPP
Psoup-) with fried	PKUPPPPP
Psoup-) with nasi	PLTPPPPP
Psoup-) with shredded	PLTPPPPP
Psoup-) with shrimp	PMTPOPPP
Psoup--  soup	QPUPKPPP
Pspice()  beef	PPJPVPPP
Pspice()  chicken	PMKPXPPP
Pspice()  mayonnaise	PPIPWPPP
Pspice()  rice	PMLPXPPP
Pspice()  tea	PNPPSPPP
Pspice() comma #02	UPPPPKPP
Pspice() with bread	OULPOPPP
Psugar()  #02	OPPPPQLT
Psugar()  almond	POPPRPPP
Psugar()  butter	PKNPWPPP
Psugar()  energy	JPRPUPNR
Psugar()  iced	NNNVQPPP
Psugar()  roasted	PLOPVPPP
Psugar()  soaked	TLPPPPPP
Psugar()  toast	PMPPSPPP
Psugar()  yoajung	TOPPMPPP
Psugar() and honey	PLPPTPPP
Psugar() with a	LPPPWMPP
Psugar() with cake	UONPNPPP
Psugar-)  lavosh	OTOPNPPP
Psweet()  #0/001	UOPPLPOP
Psweet()  #01	OPPPOKWP
Psweet()  #w1	SPOPNOPP
Psweet()  #w2	OONPNPWP
Psweet()  almond	PMVPMPPP
Psweet()  anko	PNVPLPPP
Psweet()  bangkit	MOOPTPPP
Psweet()  base	LPOPUPPP
Psweet()  batter	PNMPUPPP
Psweet()  blueberry	PLVPNPPP
Psweet()  coated	MPPPTPPP
Psweet()  coconut	OOMPUPPP
Psweet()  double	PMNPUPPP
Psweet()  dripping	TPPPMPPP
Psweet()  flavored	SPNPOPPP
Psweet()  frappuccino	PMPPSPPP
Psweet()  homemade	UPPPLPPP
Psweet()  jam	PVPPJPPP
Psweet()  matcha	PKQPTPPP
Psweet()  mini	PNPPJPXP
Psweet()  pack	OPPPWPJP
Psweet()  protein	NPPPSPPP
Psweet()  shell	NPPPSPPP
Psweet()  small	OPOPPLWP
Psweet()  sour	OPMPTPPP
Psweet()  strawberry	PLWPMPPP
Psweet()  top	IPPPXPPP
Psweet() and salt	PPMPTPPP
Psweet() and salty	OPLPUPPP
Psweet() comma chocolate	PNTPNPPP
Psweet() comma individual	LPPPTPPP
Psweet() comma mini	OOVPPONP
Psweet() comma pistachio	PMUPOPPP
Psweet() comma plain	OOUPMPPP
Psweet() with a	TPPPONPP
Psweet() with aunitcup	VPPPPLOP
Psweet() with green	PSMPPPPP
Psweet() with icing	PKRPSPPP
Psweet() with peanut	PVJPPPPP
Psweet() with syrup	PSOPOPPP
Psweet(-  tea	PUPPKPPP
Psweet-)  #01	MPPPOMWP
Psweet-)  #02	WPPPQMKP
Psweet-)  bar	NPPPWPLP
Psweet-)  black	LPWPNPPP
Psweet-)  butter	PSOPNPPP
Psweet-)  buttered	NWLPOPPP
Psweet-)  chocolate	PPVPJPPP
Psweet-)  coconut	OOUPMPPP
Psweet-)  custard	OOVPLPPP
Psweet-)  double	NNVPOPPP
Psweet-)  grape	PKRPSPPP
Psweet-)  grass	PLPPTPPP
Psweet-)  lemon	PMVPMPPP
Psweet-)  mini	POWPNPLP
Psweet-)  oat	PJOPXPPP
Psweet-)  pack	PPPPMPTP
Psweet-)  peanut	PNYPJPPP
Psweet-)  pie	PPMPTPPP
Psweet-)  red	PMUPNPPP
Psweet-)  sea	POMPSPPP
Psweet-)  set	XPPPHPPP
Psweet-)  taro	PNVPLPPP
Psweet-)  vanilla	MPPPTPPP
Psweet-) comma small	OPPPOMWO
Psweet-) with banana	PLUPPPPP
Psweet-) with berry	PULPPPPP
Psweet-) with icing	NOVPMPPP
Psweet-) with lemon	OLUPPPPP
Psweet-) with vanilla	PUKPPPPP
Psweet-) with youtiao	PTLPPPPP
Psweet--  cheese	PPVPJPPP
Punknown1  #01	UPPPVJLP
Punknown1  #02	RPPOTOLP
Punknown1  #05	UOPPPOON
Punknown1  #exactg	LPPPPWNP
Punknown1  #w2	SPPPPSKP
Punknown1  a	WPPPPJPP
Punknown1  added	LPPRSPPP
Punknown1  apple	VKPOPPPP
Punknown1  aunitcan	SPPPPMPP
Punknown1  blue	PPLTPPPP
Punknown1  bread	LPPUPPPP
Punknown1  butter	LNOTSPPP
Punknown1  cheese	NNMVQPPP
Punknown1  chicken	OTMQOPPP
Punknown1  coffee	TPPLPPPP
Punknown1  drink	VPPLNPPP
Punknown1  fat	MPPVMPPP
Punknown1  fried	QNLVOPPP
Punknown1  iced	LTOOSPPP
Punknown1  over	LPPPTPPP
Punknown1  potato	UOPKPPPP
Punknown1  rice	SMKTRPPP
Punknown1  salad	UOPMPPPP
Punknown1  shell	KPOVPPPP
Punknown1  sour	NONTPPPP
Punknown1  topping	JPPWOPPP
Punknown1  奶	NPOTOPPP
Punknown1  美乃滋	MPPSPPPP
Punknown1  要	TPOMPPPP
Punknown1  香	MPPTPPPP
Punknown1 comma onion	WMMPPPPP
Punknown1 stop #01	QPPPTMOP
Punknown1 stop fried	PLPPTPPP
Punknown2  #02	TPPPPOMP
Punknown2  #03	SPPPTNLP
Punknown2  basil	PPMPSPPP
Punknown2  cheese	MOOUOPPP
Punknown2  crust	LPPUPPPP
Punknown2  energy	XPPPPPLM
Punknown2  milk	TMPOPPPP
Punknown2  spiced	TLPPPPPP
Punknown2  steamed	MTPPPPPP
Punknown2  water	RPLOSPPP
Punknown2 and cheese	SOOPOPPP
Punknown2 and turf	MPPPTPPP
Punknown2 comma a	MPPPPSPP
Punknown2 stop #02	NPPPPRPP
Punknown2 with a	JPPPPVPP
Punknown2 with horseback	MPPPTPPP
Punknown2 with tsuyu	NTNPPPPP
Punknown3  #03	SPPPTLNP
Punknown3  #04	WOPPOMNP
Punknown3  #unitbite	TPPPPQKP
Punknown3  #w1	VPPPPLNP
Punknown3  #w3	UOPPNLRP
Punknown3  asparagus	PSOPMPPP
Punknown3  banana	LVNPPPPP
Punknown3  bread	WNMPNPPP
Punknown3  cabbage	PSSPKPPP
Punknown3  chee	PPMPSPPP
Punknown3  chicken	SMNPRPPP
Punknown3  coffee	QLPPSPPP
Punknown3  egg	NQJPVPPP
Punknown3  item	HPOPRUQP
Punknown3  kimchi	PLNPUPPP
Punknown3  mate	MPPPSPPP
Punknown3  noodle	TOMOPPPP
Punknown3  pack	KPPPRSQP
Punknown3  peanut	RLMSSPPP
Punknown3  potato	PQSPLPPP
Punknown3  sauce	LNSOTPPP
Punknown3  smoked	PMMPVPPP
Punknown3  spicy	JOORUPPP
Punknown3  sugar	ONLOXPPP
Punknown3  sugarfree	MSQSMPPP
Punknown3  touch	UPOPQLOP
Punknown3  菜	LOSPSPPP
Punknown3  상추	PPLPTPPP
Pvegetable()  #exactlb	JPPPOPXO
Pvegetable()  #unitbowl	PPPPPTKQ
Pvegetable()  #unititem	PPPPPNSP
Pvegetable()  #unitslice	PPPPPVJP
Pvegetable()  #w0half	OSNPNWKP
Pvegetable()  #w1	WPPPPNLP
Pvegetable()  apple	PKPPUPPP
Pvegetable()  avocado	PUOPMPPP
Pvegetable()  brioch	PLPPTPPP
Pvegetable()  carrot	PQTPKPPP
Pvegetable()  chili	PSSPKPPP
Pvegetable()  club	KPPPUPPP
Pvegetable()  cup	PPPPQOQP
Pvegetable()  curry	PMKPYPPP
Pvegetable()  dal	PUPPKPPP
Pvegetable()  fish	PLNPWPPP
Pvegetable()  fried	ONTPPPPP
Pvegetable()  gravy	PTMPOPPP
Pvegetable()  green	PLTPPPPP
Pvegetable()  juice	OMLPWPPP
Pvegetable()  lemon	PUPPKPPP
Pvegetable()  mayonnaise	PRWPGPPP
Pvegetable()  noodle	PRTPJPPP
Pvegetable()  papaya	PPLPTPPP
Pvegetable()  peanut	PRTPJPPP
Pvegetable()  pesto	PJRPUPPP
Pvegetable()  pita	PQTPJPPP
Pvegetable()  red	QVNPKPPP
Pvegetable()  rice	OQSPLPPP
Pvegetable()  risotto	PMPPSPPP
Pvegetable()  roasted	OVNPMPPP
Pvegetable()  salad	PFNP\\PPP
Pvegetable()  salted	ONUPNPPP
Pvegetable()  sauce	PPUPLPPP
Pvegetable()  slaw	POMPTPPP
Pvegetable()  small	PSPPNQKS
Pvegetable()  soy	PTRPJPPP
Pvegetable()  spinach	PKPPUPPP
Pvegetable()  steamed	RTLPMPPP
Pvegetable()  tagliatelle	PKPPUPPP
Pvegetable()  丝	OPMPUPPP
Pvegetable() and a	MPPPPTPP
Pvegetable() and tomato	PJPPWPPP
Pvegetable() colon carrot	PPNPSPPP
Pvegetable() comma #exactg	PPPPPOJW
Pvegetable() comma cooked	OPMPUPPP
Pvegetable() comma fresh	QPPPOPPP
Pvegetable() comma halved	OPSPOPPP
Pvegetable() comma homemade	OPMPTPPP
Pvegetable() comma no	NPPPSPPP
Pvegetable() comma raw	PPUPKPPP
Pvegetable() comma roasted	NOUPOPPP
Pvegetable() comma small	OPOPPRKT
Pvegetable() comma tomato	PSLPRPPP
Pvegetable() comma white	PPTPLPPP
Pvegetable() stop no	MPPPTPPP
Pvegetable() stop washed	LPUPOPPP
Pvegetable() with apple	PNOPTPPP
Pvegetable() with egg	PLTPPPPP
Pvegetable() with light	PPTPMPPP
Pvegetable() with sourdough	PKNPWPPP
Pvegetable() with soy	PJNPWPPP
Pvegetable() with without	MPPPTPPP
Pvegetable-)  #01	PPPPPULP
Pvegetable-)  #02	PPPPPVJP
Pvegetable-)  #exactg	OPPPOOTO
Pvegetable-)  #unitslice	PPPPPUKP
Pvegetable-)  bamboo	OPTPNPPP
Pvegetable-)  chickpea	PLPPUPPP
Pvegetable-)  chip	PLOPUPPP
Pvegetable-)  cream	PLPPTPPP
Pvegetable-)  gravy	POMPSPPP
Pvegetable-)  noodle	PNIPYPPP
Pvegetable-)  pea	PPTPLPPP
Pvegetable-)  pork	PIOPWPPP
Pvegetable-)  rice	PUOPLPPP
Pvegetable-) comma fresh	OPJPXPPP
Pvegetable-) with garlic	PLTPPPPP
Pvegetable-) with vinaigrette	PVMPNPPP
Pyogurt()  #05	IPPPVPQP
Pyogurt()  2%	PPKPUPPP
Pyogurt()  banana	PUOPMPPP
Pyogurt()  gravy	PPTPMPPP
Pyogurt()  greek	PNUPNPPP
Pyogurt()  nonfat	MOMPWPPP
Pyogurt-)  #02	PPPPPUKP
Pyogurt-)  #exactg	PPPPPKVP
Pyogurt-)  mango	PJWPOPPP
Pyogurt-)  pouch	PPOPUPLP
Pyogurt-)  vanilla	PNMPUPPP
Q#0/04  detail	POMPSPPP
Q#01  bread()	UNQPMPPP
Q#01  unknown1	ULPPOPPP
Q#01size  food2	WKOPPPPP
Q#02  #02	UPPPPPLP
Q#02  #w2	PLPPPUPP
Q#02  cured()	ULPPOPPP
Q#02  dish()	OTLPQPPP
Q#02  nut()	VNLPPPPP
Q#02  snack()	NWLPPPPP
Q#02  sweet(-	MWLPPPPP
Q#02 colon #01	SPPPSKPP
Q#03  dish()	OLVPPPPP
Q#03  fruit()	MVNPOPPP
Q#03  nut()	PULPPPPP
Q#03 and a	MPPPPSPP
Q#03 colon #02	UPPPPNNP
Q#04  chatter	NMRPUPPP
Q#04  food3	VLOPQPPP
Q#05  food3	RNTPLPPP
Q#exactg  #exact	RPPPPTKP
Q#exactg  bread()	NYLPOOPP
Q#exactg  cafe()	MUNPPPPP
Q#exactg  cereal()	SMQPPPPP
Q#exactg  detail	QOSPOOOO
Q#exactg  dish()	PSOPOPPP
Q#exactg  dish(-	NVPONOOO
Q#exactg  drink(-	NWLPPPPP
Q#exactg  food2	QOUPMOPP
Q#exactg  measure	PMRONTQO
Q#exactg  meat(-	PWMPOPPP
Q#exactg  sandwich(-	OWLPNPPP
Q#exactg  sugar()	VNMPPPPP
Q#exactg  yogurt()	PJWPPPPP
Q#exactg colon vegetable()	PTMPPPPP
Q#exactg comma #exact	OOPPPWMO
Q#exactg comma detail	RSLPOPPP
Q#exactg comma fat()	PMTPPPPP
Q#exactg comma fish()	PSMPPPPP
Q#exactg with chatter	JRUPOPPP
Q#exactjin  #02	LOPPPTPP
Q#exactml  detail	KSRPOPPP
Q#exactoz  chatter	MSPPPPPP
Q#exactoz  detail	PLTQOPPP
Q#exactoz  meat(-	PLTPPPPP
Q#exactoz  milk(-	PLTPPPPP
Q#exactoz  unknown3	NSPPPPPP
Q#unitbite  a	UPPPPKPP
Q#unitcan  detail	WLMPPPPP
Q#unitcup  cafe()	PTMPPPPP
Q#unitcup  chatter	MTPPPPPP
Q#unitcup  cheese(-	PORPPPPP
Q#unitcup  detail	NNWPOPPP
Q#unitcup  measure	PTPPPMPP
Q#unitglass  detail	KUMSPPPP
Q#unitglass  unknown3	JWPPPPPP
Q#unititem  bread()	PRNPPPPP
Q#unititem  detail	PTLPPPPP
Q#unitkatori  dish()	PKUPPPPP
Q#unitplate  unknown3	UMOPPPPP
Q#unitscoop  food1	ONSPPPPP
Q#unitscoop  sweet(-	PNRPPPPP
Q#unitserving  unknown3	IUPSOPPP
Q#unitshot  cafe()	PMSPPPPP
Q#unitshot  detail	KPVPPPPP
Q#unitslice  bread()	OQTPMPPP
Q#unitslice  food2	OMVPOPPP
Q#unitsquare  sweet()	PTLPPPPP
Q#unittablespoon  food2	OROPPPPP
Q#unittablespoon  sauce()	PMTPPPPP
Q#unittablespoon  unknown3	NTOPPPPP
Q#unittablespoon  yogurt()	PTMPPPPP
Q#unitteaspoon  fat(-	PTLPPPPP
Q#unitteaspoon  sauce()	PNRPPPPP
Q#unitteaspoon  sugar()	PLUPPPPP
Q#unittub  sauce()	PQOPPPPP
Q#w0half  #w1	TPPPPNOP
Q#w0half  bread()	SRLOOPPP
Q#w0half  cafe()	NPSPPPPP
Q#w0half  drink()	NOTOPPPP
Q#w0half  food1	SKPPSPPP
Q#w0half  grain()	SMJPWPPP
Q#w0half  sweet()	NWLPOPPP
Q#w0shared  dish()	VJPPPPPP
Q#w0shared with unknown3	UNOPPPPP
Q#w1  chatter	XJPPOPPP
Q#w1  energy	PPPPUPMO
Q#w1  measure	MPPPPOUP
Q#w1  sweet()	NUMPPPPP
Q#w1  unknown2	TMPPPPPP
Q#w1  unknown3	UKOPQPPP
Q#w1  vegetable()	OMTPPPPP
Q#w2  egg()	OOSPPPPP
Q#w2  fruit()	MQPPRPPP
Q#w2  sugar()	VJPPPPPP
Q#w2  unknown3	SLNPTPPP
Q#x2  detail	ONTPPPPP
Q2  dish-)	PPUPKPPP
Q7up  detail	MNMPWPPP
Q^  #0/000	TNPPPOPP
Q^  #exact	PNPPPSOP
Q^  alcohol(-	JVPSPNPP
Q^  bread()	KVPPPOPP
Q^  cereal()	PRPPPOPP
Q^  cured()	KVPPPPPP
Q^  detail	PTOPOOPP
Q^  drink(-	KWOPPOPP
Q^  fish(-	PMSPPOPP
Q^  food3	PUOPONPP
Q^  fruit()	TLPPPPPP
Q^  grain(-	NTOPOOPP
Q^  nut()	TMPPPOPP
Q^  sandwich()	MTPPPPPP
Q^  sandwich(-	PTOPONPP
Q^  sauce(-	JXOPPOPP
Q^  seller	QUPPOMPO
Q^  snack()	HZPPPOPP
Q^  soup()	LTPPPPPP
Q^ with a	UPPPPLPP
Qa  alcohol()	NVLPPPPP
Qa  alcohol(-	LWOPPPPP
Qa  bread()	QLUOOPPP
Qa  bread(-	OLUPQPPP
Qa  cafe()	RTNPNPPP
Qa  cereal()	TLQPPPPP
Qa  detail	QPSOOPPP
Qa  drink()	QSNPPPPP
Qa  drink(-	RQMPPPPP
Qa  fish()	TNNPPPPP
Qa  food1	SOOPOPPP
Qa  food3	JQUPQPPP
Qa  fruit()	NUOPOPPP
Qa  grain()	UKPPPPPP
Qa  grain(-	UIRPPPPP
Qa  meat()	TSJPPPPP
Qa  nut()	PUNPOPPP
Qa  sandwich(-	NNXPNPPP
Qa  sauce()	TJRPPPPP
Qa  seller	KUPPPPPP
Qa  snack()	SJTPPPPP
Qa  sweet(-	PVOONOOO
Qa  vegetable()	UMOPPPPP
Qabout  #03	KPPPPUPP
Qabout  #04	GPPPPSVP
Qabout  #exact	LPPPPPPU
Qabout  #w4	KPPPPRTP
Qactually  #w2	KPPPPPUP
Qadded  cured()	NVMOPPPP
Qadded  detail	LSNPSPPP
Qadobo with grain()	PKOPVPPP
Qafter  #w2	WPPPPOKP
Qair  chatter	LPPPTPPP
Qair  food3	MONPVPPP
Qall  fruit()	UJPPRPPP
Qalmond  #unit	PPPPPKUP
Qalmond  chatter	QPPPOPPP
Qalmond  sweet()	POLPVPPP
Qalmond  unknown2	LPPPTPPP
Qaloo  vegetable()	PJPPVPPP
Qalphonso  fruit()	PMLPWPPP
Qam  detail	MSPPPPPP
Qam  fruit()	LUPPPPPP
Qamti  dish-)	PUPPKPPP
Qanchovy  soup()	PPKPUPPP
Qapple  #unit	SPPPPRLP
Qapple  spice()	PJOPWPPP
Qapple colon food3	PPLPTPPP
Qapricot  #w0	PPPPVPJP
Qarborio  grain()	POMPTPPP
Qare  #w2	TPPPPMOP
Qaround  #w2	TPPPPPLP
Qaround  #w3	VOOPPPMP
Qas  a	TPPPPMPP
Qasahi  detail	OPLPUPPP
Qasize  food2	UMOPOPPP
Qasparagus  potato()	PTPPLPPP
Qat  #01	SPPPPONP
Qat  #02	YPPPPKLP
Qat  #w3	SPPPPPOP
Qat  detail	UPMPOPPP
Qat  dish()	UMPPPPPP
Qat  meat()	UPKPPPPP
Qat  vegetable()	TMNPPPPP
Qate  #0/00	OPPPPOLW
Qate  #01	KPPPPPUP
Qate  #02	IPPPPRVP
Qate  #03	KPPPPRSP
Qate  #w0	MPPPPQPT
Qate  #w1	IPPPPQVP
Qate  a	KPPPPTRP
Qate  detail	XOKPOPPP
Qate  measure	MOPPPTQP
Qattap  food3	PPMPSPPP
Qaunitbag  snack()	NTOPOPPP
Qaunitbite  sweet()	WIPPPPPP
Qaunitbite  unknown3	TLPPPPPP
Qaunitbite  vegetable()	WIPPPPPP
Qaunitbowl  detail	RNPPPPPP
Qaunitbowl with bean()	PLTPPPPP
Qaunitcup  food1	UMPPPPPP
Qaunitcup  food2	UKPPPPPP
Qaunitcup  milk(-	POSPPPPP
Qaunitcup  spice()	SMPPPPPP
Qaunitglass  alcohol()	MWNPOPPP
Qaunithandful  detail	QPPPPPPP
Qaunithandful  measure	OVNPPMPP
Qaunithandful  vegetable(-	PLTPPPPP
Qaunitknob  fat()	PKUPPPPP
Qaunitmug  detail	KUPPPPPP
Qaunitscoop  unknown3	KUPPPPPP
Qaunitside  dish(-	OULPPPPP
Qaunitside  vegetable()	NVMPPPPP
Qaunitslice  food1	NTOPPPPP
Qaunitsplash  drink()	PKUPPPPP
Qaunitstack  #w2	NMPPPTPP
Qaunittablespoon  nut(-	PLUPPPPP
Qaunitteaspoon  sugar()	PMSPPPPP
Qavalakki with nut()	PMSPPPPP
Qavocado  grain(-	PMPPSPPP
Qavocado comma detail	PPTPMPPP
Qayam with grain(-	PLTPPPPP
Qbacon  #02	PPPPPKVP
Qbacon  cheese()	PMNPUPPP
Qbacon  measure	NPPPUPNP
Qbagel  food2	PNXPJPPP
Qbagel  fruit()	OTPPLPPP
Qbagel with sauce(-	OTNPOPPP
Qbajji  #02	PPPPOMTP
Qbakar  bread-)	PPTPLPPP
Qbake comma food2	VPMPNPPP
Qball  cafe(-	PVPPKPPP
Qball  sugar(-	PLPPTPPP
Qbanana  bread()	PLPPUPPP
Qbanana  cafe()	PUPPKPPP
Qbanana  cereal()	PJPPUPPP
Qbanana  measure	PPSPQRKP
Qbanana  sweet()	PLMPWPPP
Qbanana  sweet(-	PNPPSPPP
Qbanana  unknown3	RSPPKPPP
Qbandeja  unknown3	NOPPTPPP
Qbao with sweet()	OMTPPPPP
Qbar  #exact	SPPPSLOP
Qbar  cafe()	POUPMPPP
Qbar  nut(-	POSPNPPP
Qbar  sweet(-	OLVPOPPP
Qbar comma cereal()	PNLPVPPP
Qbar with nut()	POLPUPPP
Qbarli  detail	OOMOVPPP
Qbarra and dish-)	PVPPJPPP
Qbase  food3	JPVPPPPP
Qbaskinrobbin  #04	MPPPTPPP
Qbean  #02	PPPPPUKP
Qbean  dish()	PLNPVPPP
Qbean  grain()	PNVPMPPP
Qbean  meat()	PPIPWPPP
Qbean and grain(-	PKPPUPPP
Qbean comma measure	OPNPVNPP
Qbeautifully  detail	TOMPPPPP
Qbeef  grain()	PNOPTPPP
Qbeef  sauce()	PPLPTPPP
Qbeef  unknown3	LOTPQPPP
Qbeef and meat()	PPLPTPPP
Qbeef with potato()	PLPPTPPP
Qbeer  #04	LPPPUPOP
Qbeer  fish(-	PMLPWPPP
Qbeet  sauce()	PPJPWPPP
Qbelly  detail	RNTPLPPP
Qbetween  sweet()	LPTPPPPP
Qbfast  egg()	MSPPPPPP
Qbig  cheese()	VKPPPPPP
Qbig  fruit()	ULPPPPPP
Qbing  vegetable()	PMTPOPPP
Qbiryani  dish-)	PPWPIPPP
Qbiscuit  chatter	KPOPVPPP
Qbiscuit  food1	JPPPWPPP
Qbite  cured()	PMUPNPPP
Qblanket  dish()	UKPPPPPP
Qboiling  drink()	RPLOSPPP
Qbone with meat(-	OOMPUPPP
Qboth  measure	KPPPOPWP
Qbought  a	TPPPPLPP
Qbought  aunit	TPPPPLPP
Qbought  egg()	ULPPPPPP
Qbowl  fish()	PNUPMPPP
Qbowl  food1	RRMPNPPP
Qbowl  grain()	PPWPJPPP
Qbowl  meat(-	POUPMPPP
Qbowl  vegetable(-	PLUPOPPP
Qbowl colon food1	WPMPNPPP
Qbowl comma measure	NPNPPOVO
Qbread  bread-)	PUPPLPPP
Qbread  unknown3	MUPPOPPP
Qbreast  #unit	PPPPPMSP
Qbreast  detail	MSUPLPPP
Qbrisket  grain()	PKOPVPPP
Qbroccoli  food3	MONPVPPP
Qbroccoli  vegetable()	PUOPLPPP
Qbrought  a	KPPPPUPP
Qbruschetta comma vegetable()	PNTPNPPP
Qbuckwheat  grain()	PPGPYPPP
Qbuldak  #02	PPPPVNLP
Qbulgur  unknown3	MVOPNPPP
Qbun comma measure	NPOP[NKO
Qbun with bean(-	PLTPPPPP
Qbundle with unknown3	NTNPPPPP
Qburger  detail	NRUPKPPP
Qburger  food1	KOOPVPPP
Qburger  food3	TORPKPPP
Qburned  energy	TPPPPPPL
Qburrata  vegetable()	PTPPMPPP
Qburrito  grain(-	PNLPVPPP
Qburrito  meat()	PPVPKPPP
Qbutter  #02	OPPPVOMP
Qbutter  bread()	PLOPUPPP
Qbutter  cafe(-	PUPPKPPP
Qbutter  energy	PPPPPPJV
Qbutter  food2	PRUPJPPP
Qbutter  measure	PTPPLSNP
Qbutter  sugar(-	PVOPLPPP
Qbutter  sweet()	ONLPWPPP
Qbutter  sweet(-	PMPPSPPP
Qbutter  unknown3	LPTPQPPP
Qbutter and food2	PSPPNPPP
Qbutter comma detail	PPUPLPPP
Qby  #w1	TPPPPPMP
Qcabbage  meat()	PPVPJPPP
Qcabbage  sauce()	PPTPLPPP
Qcabbage with fruit()	PNOPTPPP
Qcake  #01	OPPPPMUP
Qcake  #unit	PPPPPLTP
Qcake  chatter	UPPPLPPP
Qcake  detail	LPWPNPPP
Qcake with detail	OWKPPPPP
Qcake with nut(-	PSNPPPPP
Qcan  measure	PVPPPJPP
Qcandy  fruit()	PLNPVPPP
Qcantaloupe  fruit()	PTPPLPPP
Qcaramel  sweet()	OOMPUPPP
Qcarrot  meat()	PPVPJPPP
Qcarrot comma detail	PPKPVPPP
Qcarrot comma sauce()	PPTPMPPP
Qcarrot with unknown1	MPPPTPPP
Qcasserole with chatter	MPNPUPPP
Qcelsius  fruit()	OPTPMPPP
Qcevich  fish()	POVPKPPP
Qcha  unknown3	OPMPTPPP
Qchai  detail	POTPLPPP
Qchai with sauce()	PKVPPPPP
Qchalk and cheese()	SOOPOPPP
Qchapati  #02	NPPPOMWP
Qcheese  bread()	PMQPRPPP
Qcheese  bread(-	PMPPTPPP
Qcheese  chatter	KRPPSPPP
Qcheese  vegetable()	PTQPKPPP
Qcheese and detail	LOQPTPPP
Qcheese and dish(-	PLPPTPPP
Qcheese comma cheese()	POUPMPPP
Qcheese with bread()	OLTPQPPP
Qcheese with sweet(-	PNOPTPPP
Qcheesecake with a	UPPPOLPP
Qchef  dish(-	PMNPUPPP
Qcherry  detail	RPKPTPPP
Qchicken  #05	NPPPNPUP
Qchicken  #w0	OPPPOPUN
Qchicken  chatter	OTQPMPPP
Qchicken  dish()	SMMPTPPP
Qchicken  dish-)	PRTPKPPP
Qchicken  dish--	PUPPLPPP
Qchicken  food2	OQOPSPOP
Qchicken  grain()	PJQPUPPP
Qchicken  meat()	POIPXPPP
Qchicken  meat-)	PONPTPPP
Qchicken  potato()	PLPPTPPP
Qchicken  unknown3	LNTPSPPP
Qchicken  vegetable(-	PQRPMPPP
Qchicken comma #unit	PPPPPOUM
Qchicken comma vegetable()	PIQPWPPP
Qchicken with dish-)	PIOPYPPP
Qchickpea  detail	NOVPMPPP
Qchilla  #02	PPPPPLTP
Qchip  fruit()	PTOPNPPP
Qchip  sweet(-	PKNPWPPP
Qchip  unknown3	NVPPMPPP
Qchip and dish--	PUPPKPPP
Qchocolate  detail	KPNPXPPP
Qchocolate  measure	OPPPTPNP
Qchocolate  nut(-	PMOPTPPP
Qchocolate  spice(-	PPLPUPPP
Qchocolate  sweet()	POKPVPPP
Qchop  dish-)	PRRPLPPP
Qchow comma vegetable(-	PLTPPPPP
Qchurro with sweet()	PSNPOPPP
Qchutney  cafe()	OVPPKPPP
Qchutney  chatter	UPPPLPPP
Qcinnamon  sugar()	POKPVPPP
Qclam with spice()	POLPUPPP
Qclaw  detail	SMRPMPPP
Qcoarsely  detail	OPNPSPPP
Qcocoa  fruit()	PNMPUPPP
Qcoconut  dish()	PPLPTPPP
Qcoconut  sauce()	PPLPTPPP
Qcoconut comma sweet()	POMPTPPP
Qcoffee  #w0	TPOPPPNP
Qcoffee  bread()	PUPPKPPP
Qcoffee  measure	OPSPMQQP
Qcoffee comma food2	OPKPWPPP
Qcoffee with milk(-	PUKPPPPP
Qcoffee with sauce()	PVMPMPPP
Qcoke and a	VPPPPJPP
Qcold  meat()	WLOPOPPP
Qcold  milk(-	PSLPQPPP
Qcombo  chatter	TPPPLPPP
Qcon  unknown3	JPVPPPPP
Qcooked  aunit	UPPPPKPP
Qcooked  cheese()	PUPPKPPP
Qcooked  grain(-	POPPQPPP
Qcooked with fat()	PNOPSPPP
Qcooky comma detail	PPLPTPPP
Qcorn  food2	NOUPMPPP
Qcorn  measure	PPPPTOOP
Qcorn  sauce()	PQKPTPPP
Qcorn  vegetable(-	PUPPKPPP
Qcorn with vegetable-)	NLMO[OOO
Qcotta  food1	TPPPLPPP
Qcouch  potato()	TNNOPPPP
Qcouscous  vegetable()	PTNPNPPP
Qcracker  #03	NPPPONUP
Qcracker  measure	OPOPVPMP
Qcracker and cheese()	PTPPLPPP
Qcrazy  cheese()	PPKPUPPP
Qcream  cafe(-	PLPPTPPP
Qcream  sweet()	PNLPWPPP
Qcream  sweet-)	PUPPKPPP
Qcream and vegetable()	PLMPWPPP
Qcrepe  fruit()	PNTPNPPP
Qcrisp  measure	MOPPPWNP
Qcrisp  sweet()	OVPPLPPP
Qcrumble with sweet()	PTLPPPPP
Qcrumpet  food2	TPPPMPPP
Qcrunchy  nut(-	PNLPVPPP
Qcucumber  sauce(-	PNRPPPPP
Qculture  cheese(-	PMPPTPPP
Qcup  cafe(-	PQSPLPPP
Qcurry  #02	PPPPPROP
Qcurry  vegetable()	POTPMPPP
Qcurry and dish-)	PVPPJPPP
Qcurry comma detail	OPKPVPPP
Qcurry with grain(-	PUKPPPPP
Qcurry with vegetable()	PVJPPPPP
Qdakgalbi with cheese()	PTNPMPPP
Qdal  #02	OPPPPVKP
Qdal  #unit	PPPPPLTP
Qdal  chatter	SOPPNPPP
Qdal  dish(-	PUPPLPPP
Qdal  measure	OPPPTRLP
Qdal  meat()	PUMPMPPP
Qdal and dish-)	PTPPLPPP
Qdaliya with vegetable()	PLUPOPPP
Qdark  vegetable()	PMPPSPPP
Qday  #01	UPPPPKPP
Qday  #02	ZPPPPLKP
Qday  #03	TPPPPNPP
Qday  chatter	LPPPTPPP
Qdaz  cafe(-	PLPPTPPP
Qdaz  detail	PPKPUPPP
Qdeal  sandwich(-	PPTPLPPP
Qdeopbap comma dish(-	PLTPPPPP
Qdevil with unknown2	MPPPTPPP
Qdidnt  measure	VPPPOLPP
Qdinner with grain()	PLVPOPPP
Qdinner with sauce(-	PLUPPPPP
Qdinner with vegetable()	PORPPPPP
Qdipped with fat(-	PTMPPPPP
Qdipped with sauce()	PUKPPPPP
Qdipped with sweet()	KMZPOPPP
Qdomino  food3	OOOPTPPP
Qdon  detail	XNLPMPPP
Qdosa  #02	PPPPPKVP
Qdosa  dish()	PUPPKPPP
Qdosa  unknown3	UNOPOPPP
Qdouble  unknown1	JPWPNPPP
Qdouble comma food3	OPUPLPPP
Qdrank  #w0	OPPPPPTN
Qdried  fish()	PPNPRPPP
Qdrink  detail	VPQPJPPP
Qdrink comma detail	PPMPTPPP
Qdrumstick comma detail	PPJRUPPP
Qdry  unknown3	YPLPKPPP
Qdry comma vegetable()	PTLPPPPP
Qduck  egg()	PNLPUPPP
Qduck  food1	KOPPVPPP
Qdumpling with sauce(-	PTMPPPPP
Qeating  a	MPPPPSPP
Qegg  #01	NPPPPLVP
Qegg  #02	QPPPONTP
Qegg  #exact	PPPPPUKP
Qegg  #w0	OPNPSRNP
Qegg  #w1	MPPPPPTP
Qegg  detail	NMTPSPPP
Qegg  dish-)	PTTPIPPP
Qegg  food3	RQTPJPPP
Qegg  measure	OPQPUPJQ
Qegg  meat()	SPUPHPPP
Qegg  milk(-	PTOPNPPP
Qegg  sweet()	POLPVPPP
Qegg  unknown3	TQQPJPPP
Qegg and detail	RLQPRPPP
Qegg comma detail	QNSPNPPP
Qegg comma vegetable()	PVKPOPPP
Qegg with sauce(-	PMVPNPPP
Qenergy  #exact	UPPPPKPP
Qenergy  chatter	WLPPNPPP
Qenergy  dish(-	VJPPPPPP
Qenergy  unknown3	ULPPPPPP
Qenergy comma #exact	SPPPPNPP
Qenjoyed  #exact	MPPPPTOP
Qenjoyed  a	JPPPPVPP
Qespresso  chatter	UPOPLPPP
Qextra  #05	LOPPPPPU
Qextra  #w1	KPPPPNWP
Qextra  a	MOPOQSSO
Qextra  aunit	JOPPPRVP
Qextra  bean(-	PTNOOPPP
Qextra  bread()	NUNPNPPP
Qextra  cheese()	OUONOPPP
Qextra  detail	QPFPZPPP
Qextra  egg()	MZLNOPPP
Qextra  fat()	PTOONPPP
Qextra  fish(-	OTMPOPPP
Qextra  food2	LWOOPPPP
Qextra  meat(-	PUKPPPPP
Qextra  sauce()	M[NOKPPP
Qextra  vegetable()	MXNONPPP
Qfafda  dish-)	PTPPLPPP
Qfage  detail	NOIPZPPP
Qfarmer  cheese()	PONPTPPP
Qfarmhouse  drink(-	PVPPJPPP
Qfastfood comma measure	OPOPWOMO
Qfat  chatter	LPPPUPPP
Qfat  detail	RNMPTPPP
Qfiber  #w1	OPPPTNOP
Qfilled with chatter	LPUPPPPP
Qfilled with detail	MNVPPPPP
Qfilled with fruit()	NMUPPPPP
Qfilled with grain()	PKPPUPPP
Qfillet  #02	PPPPOJWP
Qfinely  detail	MONPUPPP
Qfinish  grain()	VOOMOPPP
Qfinish  soup()	KPPUPPPP
Qfish  grain()	PKOPWPPP
Qfish  vegetable()	PTOPMPPP
Qfish and dish-)	QLOPUPPP
Qfish comma snack()	PJVPPPPP
Qfishcake with vegetable()	PSMPPPPP
Qflour colon food3	OPVPKPPP
Qfluffy  #w2	OVPPPKPP
Qfoam  cafe(-	PLPPTPPP
Qfog comma cafe(-	PMSPPPPP
Qfor  #01	VPPPPKOP
Qfor  #w1	RPPPPSKP
Qfor  a	MPPPPTOP
Qfor  aunit	SPPPPLOR
Qfor  cafe()	XIOPPPPP
Qfrancomanca  unknown1	LPPPTPPP
Qfrappuccino  measure	NPPPNOUP
Qfreekeh  detail	RSQPJPPP
Qfresh  unknown3	NOOPTPPP
Qfresh and detail	POLPUPPP
Qfried  dish-)	PMOPUPPP
Qfried  vegetable(-	PMPPSPPP
Qfrittata  measure	PSPPIPSP
Qfrom  #02	IPOPPXOP
Qfrom  #exact	OPPPPVKP
Qfrom  #unit	OPPPPSJT
Qfrom  a	TPPPPMOP
Qfrom  aunit	WPPPPPJO
Qfrom  cafe()	MOUPOPPP
Qfrom  detail	KOTOTPPP
Qfrom  dish()	ZNJOOPPP
Qfrom  dish(-	XKMPPPPP
Qfrom  fruit()	JPVPPPPP
Qfrom  measure	TPOPROMP
Qfrom  seller	UOOOOPOO
Qfrom  unknown2	JPVPPPPP
Qfrozen  #w1	WPPPPPJP
Qfrozen  fruit()	PLLPYPPP
Qfruit  chatter	KPPPUPPP
Qfruit and nut()	PNPPSPPP
Qfruit comma detail	PPMPTPPP
Qfry  #02	OPPPPLVP
Qfry  chatter	TPPPMPPP
Qfry  energy	PPPPPPMS
Qfry comma detail	PPLPUPPP
Qfull  measure	IPPPOSVP
Qgalbi  #unit	PPPPPLTP
Qgarden  detail	TLPPPPPP
Qgarlic  grain()	PLMPWPPP
Qgelato comma nut()	PNTPOPPP
Qgin  alcohol()	PLNPVPPP
Qginger  cafe()	PNPPSPPP
Qgingerbread  food1	LPPPUPPP
Qgive  a	TPPPPLPP
Qgiven  aunit	UPPPPLPP
Qglace and grain()	PTLPPPPP
Qglass  food2	TMPPOPPP
Qglenfiddich  #03	MPPPUPOP
Qgnocchi with sauce(-	PRSPLPPP
Qgobo  unknown3	PPVPKPPP
Qgoreng  dish-)	PNMPVPPP
Qgoreng  seller	LPPPTPPP
Qgoreng  unknown3	VOOPLPPP
Qgrab  measure	LPPPPPUP
Qgrape  sugar()	PNLPVPPP
Qgrapefruit  drink()	PPLPTPPP
Qgrapefruit comma detail	PPKPUPPP
Qgreen  fruit()	POLPUPPP
Qgreen stop sauce(-	PMPPTPPP
Qgreen stop unknown1	LPPPTPPP
Qground  meat()	PPLPTPPP
Qguo  detail	KPVPOPPP
Qgyudon  measure	OPOPNPUP
Qhad  #01	LPPPPPQS
Qhad  #02	GPPPPPWR
Qhad  #03	IPPPPQVP
Qhad  #exact	MPPPPTOO
Qhad  #w0	MPOPPOVP
Qhad  #w1	LPPPPOVP
Qhad  #w2	UNPPPMRO
Qhad  #w3	MOPPPQUP
Qhad  aunit	POPPPNSQ
Qhad  cafe()	JVPPPPPP
Qhad  detail	KUPPPPPP
Qhad  food3	NSPPPPPP
Qhad  fruit()	MSPPPPPP
Qhad  measure	IRPPPRSP
Qhad  sandwich()	UKPPPPPP
Qhad  sweet()	WJPPPPPP
Qhaidilao  meat()	NRSPLPPP
Qhair with a	SPPPPMPP
Qhalf and sauce-)	PONPTPPP
Qhalfsugar  measure	OPOPNPRR
Qhalloumi  vegetable()	PTOPMPPP
Qham with sauce(-	PLOPUPPP
Qharissa  meat()	PPIPWPPP
Qhave  #w2	MPPPPPTP
Qheirloom  vegetable()	PPLPTPPP
Qhijiki  #exact	PPPPPTMP
Qhis  sweet()	LUPPPPPP
Qhiyayakko  bean()	PSPPMPPP
Qholy  spice()	PPMPSPPP
Qhomemade with milk(-	PNMPVPPP
Qhoney  detail	PLOPVPPP
Qhoney  nut()	PVOPKPPP
Qhoneycomb  sweet()	TOPPMPPP
Qhorlick with milk()	OMUPOPPP
Qhoroyoi  fruit()	POUPLPPP
Qhot  detail	PPUPLPPP
Qhot  sauce(-	TMNPQPPP
Qhotdog with sauce(-	PNOPSPPP
Qhummus and vegetable()	OUPPLPPP
Qiced  measure	PPOPNPUO
Qiced  unknown3	MPWPLPPP
Qiced and unknown1	MPPPSPPP
Qicing with sweet()	UONPNPPP
Qidli  #02	OPPPNMVP
Qim with a	UPPPOLPP
Qinjera  unknown3	PVPPJPPP
Qinstead  grain()	OPMUOPPP
Qinto  #02	NPPPTOOP
Qinto  detail	LPVPOPPP
Qinto  measure	RPPPTOMO
Qis  #exact	MPPPPSPP
Qis  a	RPPPSLPP
Qis  egg(-	VLNPPPPP
Qits  fruit()	VNLPPPPP
Qjack  snack(-	POMPUPPP
Qjagariko  snack-)	PPXPHPPP
Qjambalaya with unknown3	OMTPPPPP
Qjelly  chatter	KPRPTPPP
Qjelly and sweet()	OUPPLPPP
Qjelly with a	OPPPUKPP
Qjelly with fruit()	OLUPPPPP
Qjeon  #01	OPPPPNTP
Qjerry  fruit()	PNNPTPPP
Qjjigae with soup()	OLUPPPPP
Qjuice  #exact	PPPPPORO
Qjuice  detail	ZPLPLPPP
Qjuice  fruit()	POVPLPPP
Qjuice  measure	OPPPTQMP
Qjump  chatter	LPPPTPPP
Qjust  #w1	MPPPPOUP
Qjust  a	LPPPPTPP
Qjust  drink()	MRQPPPPP
Qjust  fruit()	MOTPPPPP
Qjust  grain()	NOSPPPPP
Qjust  vegetable()	LNVPPPPP
Qkahlua  cafe()	PPUPLPPP
Qkalguksu with fish()	PLTPPPPP
Qketchup  grain()	PPLPTPPP
Qkhachapuri comma food3	TONPNPPP
Qkielbasa  food2	PSPPMPPP
Qkimchi  bean()	PMMPUPPP
Qkingsmill  #0/001	NOPPUPOP
Qkiwi  fruit()	PJOPWPPP
Qkiwi comma detail	SPOPNPPP
Qkopi  detail	OPIPYPPP
Qkorma colon detail	TPNPNPPP
Qkronenbourg  alcohol()	PNOPTPPP
Qkueh  nut()	POTPMPPP
Qkueh  unknown3	MOOPTPPP
Qkun  detail	NPTPNPPP
Qlager  #w0	TPOPPNPP
Qlaksa with grain()	PLUPOPPP
Qlamb  dish()	PPKPUPPP
Qlarge  detail	OPTNPPPP
Qlasagna  vegetable()	TQOPLPPP
Qlatte  #unit	PPSPPRKP
Qlatte  chatter	VPOPMPPP
Qlatte  detail	LO[OKPPP
Qlatte  fruit()	PVNPLPPP
Qlatte  measure	OPOPNOVP
Qlatte  milk(-	PLUPOPPP
Qlatte  unknown3	POSSLPPP
Qlatte and a	UPPPPKPP
Qlatte comma measure	NPPPPOUO
Qlatte with food2	TPNPNPPP
Qlatte with milk(-	PNSPPPPP
Qleft  #w0	TPNPPMNS
Qleft  aunit	VPPPPMNP
Qleft  sweet()	KUPPPPPP
Qleftover  grain()	PNVPMPPP
Qleftover  meat()	KTQPPPPP
Qleftover  potato()	MNVPOPPP
Qleg  detail	PPUPLPPP
Qleg  measure	LPPPSPSP
Qlemak  dish--	PUPPKPPP
Qlemon  fruit()	PNMPVPPP
Qlemon  sauce()	PPNPRPPP
Qlemon  sweet()	PONPSPPP
Qlemon and spice()	PNLPVPPP
Qlemongrass  meat()	PPIPWPPP
Qless  detail	PPJPVPPP
Qlettuce  chatter	LOOPVPPP
Qlettuce  sauce()	PPXPIPPP
Qlevel  #02	QPOPWOKO
Qlike  #03	IPPPPRSS
Qlike  #04	IPPPPPWP
Qlike  #w3	LOPPPSSP
Qlike  #w4	KPPPPSRP
Qlike  a	ZPPPPDRP
Qlike  aunit	MPPPPPRR
Qlike  potato(-	TLPPPPPP
Qlime  drink()	PNNPTPPP
Qlime  grain()	PPJPVPPP
Qlime  sauce()	PPJPVPPP
Qllaollao  measure	PPPPNPSP
Qlog  a	KPPPPUPP
Qlong  food2	MOOPVPPP
Qlorraine  measure	PPPPLPUP
Qlost  #exact	UPPPPKPP
Qlot  vegetable()	PLVPOPPP
Qlowsalt comma detail	OPLPVPPP
Qlowsugar  detail	OPUQKPPP
Qlox  chatter	JPPPVPPP
Qlox  sauce(-	PUOPLPPP
Qlunch  dish()	IWPPPPPP
Qlunch  dish(-	LTMPSPPP
Qlunch  soup()	KVPPPPPP
Qlunch  vegetable()	LTPPPPPP
Qluwei  vegetable()	POUPLPPP
Qm  detail	LPUOPPPP
Qm and sweet-)	ONNPVPPP
Qmac and dish-)	PLPPTPPP
Qmackerel  #w0	OPLPPVOP
Qmackerel with bread()	PVOPLPPP
Qmade  asize	SPPPPMPP
Qmade  dish()	GYPPPPPP
Qmade  dish(-	KUPPPPPP
Qmade  sweet()	OQPPPPPP
Qmade  sweet(-	LTPPPPPP
Qmagnum  detail	PMNPUPPP
Qmaking  dish()	TOOOOPPP
Qmango  nut(-	PVMPMPPP
Qmango  sauce()	PNMPUPPP
Qmango  unknown2	LPPPUPPP
Qmarrickville  sandwich(-	TPMPOPPP
Qmartini  #02	UPPPOPLP
Qmasala  #01	PPPPPTMP
Qmasala  potato()	PPLPTPPP
Qmatcha with milk(-	PKUPPPPP
Qmatcha with sauce()	OLUPOPPP
Qmate  sweet-)	PPVPJPPP
Qmayam with fruit()	PULPPPPP
Qmayonnaise  potato(-	PLPPTPPP
Qmayonnaise with a	KPPPOVPP
Qmcmuffin  chatter	NPPPRPPP
Qme  #exact	TPPPPPLP
Qme  aunit	NPPPPRPP
Qmeat  chatter	OPOPRPPP
Qmeat and vegetable()	PMPPRPPP
Qmeat comma food2	OPNPTPPP
Qmeat comma vegetable()	PLOPUPPP
Qmeatball  detail	OOLPUPPP
Qmeatball  sauce()	PLPPTPPP
Qmeatloaf and vegetable()	PUMPNPPP
Qmelon  fruit()	PVOPKPPP
Qmelt with sandwich-)	POTPMPPP
Qmeringue  sauce()	PPUPKPPP
Qmi  detail	PLTPPPPP
Qmian  soup-)	PPUPKPPP
Qmilk  #05	JPSPOPSP
Qmilk  #exact	PPPPPLUO
Qmilk  cafe(-	PKOPVPPP
Qmilk  chatter	QPUPJPPP
Qmilk  detail	KQVPNPPP
Qmilk  drink()	PPLPTPPP
Qmilk  sugar()	PWOPIPPP
Qmilk and a	MPPPPTPP
Qmilk and sugar(-	PUKPPPPP
Qmilk colon detail	OPMPUPPP
Qmilk comma fruit()	PMSPPPPP
Qmince  #01	PPPPPQOP
Qmince  detail	OOTPNPPP
Qmince and dish-)	PUPPKPPP
Qminced  meat()	PPNPSPPP
Qmint  fruit()	PTQPLPPP
Qmint  sauce()	PMKPXPPP
Qminus  chatter	JPPVPPPP
Qminus  food2	LPPUPPPP
Qminus  potato()	LOOVPPPP
Qmiso  soup()	PPMPSPPP
Qmix  nut()	POVPLPPP
Qmoong  bean()	POKPVPPP
Qmorning  cafe()	TLPPPPPP
Qmuffin comma bread()	PNOPTPPP
Qmushroom  #exact	OPPPOSJU
Qmushroom  dish-)	PSSPJPPP
Qmushroom  vegetable()	PKPPUPPP
Qmy  cafe()	GZOPPPPP
Qmy  cafe(-	LYMPOPPP
Qmy  cereal()	NSPPPPPP
Qmy  fish()	ULOPPPPP
Qmy  food2	TNOPOPPP
Qmy  grain()	VMPPPNPP
Qmy  measure	WOPPOPLP
Qmy  sandwich(-	KUPPPPPP
Qmy  sugar()	ULPOPPPP
Qnando  #w0	PPPPTOMP
Qnight  meat()	LTPPPPPP
Qnigiri  #02	PPPPPKUP
Qno  #01	RPPPWLLP
Qno  #02	RPPOUNLP
Qno  chatter	LPPTQPPP
Qno  detail	JPPXNPPP
Qno  dish()	JPPVPPPP
Qno  fat()	KOPVQPPP
Qno  food2	GPPZPPPP
Qno  food3	HPO[PPPP
Qno  potato()	VNOMOPPP
Qno  sauce(-	NLMZOPPP
Qno  spice()	MPOTPPPP
Qno  sugar()	KONVQPPP
Qno  unknown3	KPOWOPPP
Qno  vegetable()	MOOUPPPP
Qno  vegetable(-	PMNUPPPP
Qno stop #01	QPPPTMOP
Qnonfat colon detail	OPMPUPPP
Qnonfat stop milk()	PLPPTPPP
Qnoodle  #unit	PPPPPLUP
Qnoodle  chatter	YNMPMPPP
Qnoodle  detail	ONUPNPPP
Qnoodle  dish()	RKMPUPPP
Qnoodle  food1	NPTPNPPP
Qnoodle  food3	NPWPLPPP
Qnoodle  sauce(-	PVMPNPPP
Qnoodle  vegetable()	PJRPUPPP
Qnoodle with egg()	PUMPNPPP
Qnoodle with milk()	PKUPPPPP
Qnoodle with sauce()	PMNPTPPP
Qnoodle with sauce(-	PKRPSPPP
Qnoodle with vegetable()	ONVPLPPP
Qnot  detail	VPLNQPPP
Qnot  measure	TPPPPPLP
Qnugget  #03	MPPPPPSP
Qnut comma chatter	SPQPLPPP
Qo  detail	OPKPWPPP
Qoat  #exact	UPPPPQJP
Qoat  #unit	PPPPPKUP
Qoat  cafe()	OKPPWPPP
Qoat  chatter	VPOPJPPP
Qoat  detail	UOPPMPPP
Qoat  milk-)	OVNPOPOP
Qoat  nut(-	PJVPPPPP
Qoat  unknown3	KNRPUPPP
Qoat and sugar()	PLPPTPPP
Qoat with food3	NWLPPPPP
Qoatmeal  detail	QVJPOPPP
Qoatmeal  measure	OPPPUNNP
Qoatmeal  unknown3	VNOPNPPP
Qoatmeal comma detail	SPOPNPPP
Qoatmeal with unknown2	NOSPPPPP
Qoaxaca  cheese()	PPJPVPPP
Qold  grain()	PPLPTPPP
Qomelette  bread()	PSPPMPPP
Qomelette  detail	SRLPOPPP
Qomelette  vegetable()	SSOPKPPP
Qomelette with bread()	PSNPOPPP
Qone  energy	PPPPUPKP
Qonigiri with vegetable()	PKUPPPPP
Qonion  detail	UPNPMPPP
Qonion  food3	OPTPMPPP
Qonion  sauce(-	PLQPTPPP
Qonion  spice()	SRRPJPPP
Qonion  unknown3	MSNPRPPP
Qonion with sauce(-	POLPUPPP
Qonly  #w0	NPNPPQVM
Qonly  a	KPPPPUPP
Qoolong  detail	NPUONPPP
Qopened  aunit	SPPPPMPP
Qorange  sugar()	PNMPVPPP
Qorange comma detail	SPNPOPPP
Qoriginal  chatter	MPPPSPPP
Qother  #w0	SPPPSPMN
Qout  cured()	ONNVPPPP
Qout  measure	WPPPOOLP
Qout  vegetable()	KOPVPPPP
Qover  a	IPPPPXPP
Qover  grain()	LWPNOPPP
Qover  measure	SPPPPPNP
Qover  vegetable(-	OVJPPPPP
Qoyster  food2	OSRPLPPP
Qoyster  snack()	PMPPTPPP
Qoyster  vegetable()	PMPPTPPP
Qp  #unit	TPPPPLPP
Qpacked  a	NPPPPSPP
Qpadang  dish()	PNTPNPPP
Qpancake  #02	OPPPPMTP
Qpani  sweet()	POSPNPPP
Qpapaya  chatter	MPPPTPPP
Qpaper  measure	TOPPPMPP
Qparfait  yogurt()	PNTPMPPP
Qpast  #02	SPPPPNPP
Qpasta  vegetable()	PMPPSPPP
Qpasta with sauce()	PUJPQPPP
Qpasta with sauce(-	PJTPSPPP
Qpaste  food3	OTOPNPPP
Qpaste  vegetable()	POUPLPPP
Qpastrami with bread()	POLPUPPP
Qpav comma dish(-	PKUPPPPP
Qpav with sauce()	PLVPOPPP
Qpea  dish()	PNJPXPPP
Qpea comma measure	SPPPPMNR
Qpeach  drink(-	PKPPVPPP
Qpeach  fruit()	PLRPQPPP
Qpeach  unknown3	MPMPVPPP
Qpeach and sauce()	QSPPMPPP
Qpeach with drink()	OOUPMPPP
Qpeanut  #unit	PPPPPSKS
Qpeanut comma detail	PPKPVPPP
Qpearl  detail	NPNTPPPP
Qpeeled and detail	SPSPKPPP
Qpenne with sauce(-	PVNPLPPP
Qpepper comma detail	RPKPSPPP
Qpepper with grain()	PMTPPPPP
Qpepsi  detail	OONPTPPP
Qperfectly  detail	TLPPOPPP
Qpesto  #exact	PPPPPPKU
Qpickled  vegetable()	POJPWPPP
Qpie  measure	PPPPKPVP
Qpie and vegetable()	PRPPNPPP
Qpie with vegetable()	PWJPPPPP
Qpig with food2	MONPWPPP
Qpigeon  vegetable()	ONMPVPPP
Qpineapple  alcohol(-	PMPPSPPP
Qpiping  detail	UMPPOPPP
Qpizza  unknown2	RPPPNPPP
Qpizza with cheese()	PMOPTPPP
Qpizza with sauce(-	PUKPPPPP
Qpizza with vegetable()	POQPPPPP
Qplantain  detail	NOTPPPPP
Qplate with sauce()	PKVPOPPP
Qplump  detail	MSPPPPPP
Qpm  fruit()	LTPPPPPP
Qpoh  egg()	PNLPVPPP
Qpok  dish-)	PPTPMPPP
Qpopcorn  measure	SPPPLPRP
Qpork  food1	QTPPKPPP
Qpork  food2	MOLPXPPP
Qpork  soup()	POLPUPPP
Qpork  soup-)	PPVPJPPP
Qpork and vegetable()	PNMPUPPP
Qpork comma detail	OPMPUPPP
Qpot with nut()	PUMPOPPP
Qpotato  #01	TPPPPQKP
Qpotato  #unit	PPPPOMSP
Qpotato  bean()	PRPPNPPP
Qpotato  chatter	MQPPSPPP
Qpotato  dish()	PKPPVPPP
Qpotato  potato()	PLOPUPPP
Qpotato  soup(-	PKPPUPPP
Qpotato  vegetable()	PTSPJPPP
Qpotpy with a	UPPPPKPP
Qpowder  #exact	PPPPPTLP
Qpowder  milk(-	PTOPMPPP
Qpre  detail	MPOPTPPP
Qprepared  a	KPPPPUPP
Qpretzel  measure	PPPPSPMP
Qpretzel comma chatter	KPOPVPPP
Qpringle comma chatter	TPNPNPPP
Qprotein  #exact	VPPPSLLP
Qprotein  meat()	OPVPKPPP
Qpudding comma detail	OPLPUPPP
Qpuffed  grain()	PPKPUPPP
Qpumpkin  cheese()	PLQPTPPP
Qpupusa with unknown3	LTPPPPPP
Qpuri  dish-)	PVPPKPPP
Qputtu  dish(-	PWOPJPPP
Qquartersugar  detail	OPUQKPPP
Qquesadilla with sauce()	PSMPPPPP
Qr colon #01	OPPPULOP
Qraita  #unit	OPPPPULP
Qraita  chatter	UPPPKPPP
Qramen  measure	OPPPMOVP
Qramen with egg()	PLTPPPPP
Qramyeon with egg()	PTMPPPPP
Qratatouille  vegetable()	PPUPKPPP
Qravioli with food2	PVKPOPPP
Qraw  chatter	VOPPKPPP
Qraw  food3	PNOPTPPP
Qraw  fruit()	POMPUPPP
Qready  chatter	JPPPVPPP
Qred  vegetable()	PNNPSPPP
Qred comma dish(-	PMOPTPPP
Qrhubarb  yogurt(-	PVPPKPPP
Qrib  grain()	PLOPUPPP
Qrice  #02	PPPPPVJP
Qrice  #exact	TPPPPMMS
Qrice  #unit	PPPPPLUO
Qrice  #w0	NPVPPLRN
Qrice  bean()	PVOPKPPP
Qrice  bread()	ONNPUPPP
Qrice  chatter	TNRPLPPP
Qrice  cured()	SMJPWPPP
Qrice  dish()	OTRPKPPP
Qrice  dish(-	TLVPJPPP
Qrice  egg()	PSPPMPPP
Qrice  energy	PPOPOPLU
Qrice  fish()	PUNPNPPP
Qrice  food2	KMTPUPPP
Qrice  food3	SSNPLPPP
Qrice  grain(-	PLTPPPPP
Qrice  measure	NPQPTNQO
Qrice  meat()	OPWPJPPP
Qrice  milk()	PMLPXPPP
Qrice  snack()	PSPPMPPP
Qrice  soup()	PMSPQPPP
Qrice  soup(-	PUPPKPPP
Qrice  unknown3	VQMPNPPP
Qrice  vegetable()	PUQPKPPP
Qrice and bean(-	PIPPXPPP
Qrice and dish-)	PMPPSPPP
Qrice and meat()	PSRPLPPP
Qrice comma #unit	OPPPPPJW
Qrice comma cheese()	PMOPUPPP
Qrice comma detail	POUPMPPP
Qrice with detail	TQIPSPPP
Qrice with egg(-	PSMPPPPP
Qrice with grain(-	PLUPOPPP
Qrice with sauce(-	PNRPOPPP
Qrice with soup(-	PVLPOPPP
Qrice with spice()	PWJPOPPP
Qrice with vegetable()	PONPUPPP
Qricotta  chatter	RPPPNPPP
Qricotta  fruit()	PTMPPPPP
Qroasted  nut()	PMOPTPPP
Qroasted comma nut(-	PMOPUPPP
Qrojak with bread()	PLTPPPPP
Qroll  #w0	PPPPPORP
Qroll  detail	TOOPNPPP
Qroll  dish(-	PWMPLPPP
Qroll  measure	OPVPNSKP
Qroll  sauce()	PTNPNPPP
Qroll  sweet()	MOVPNPPP
Qroll  vegetable()	PJOPWPPP
Qroll comma bread(-	PMNPVPPP
Qroll with cured()	PMTPOPPP
Qroll with detail	PNTPOPPP
Qroll with meat()	PMUPMPPP
Qrolled with sweet()	OMVPPPPP
Qrooibo  cafe()	PKPPUPPP
Qroom  unknown1	MPPPSPPP
Qroot  alcohol()	POLPUPPP
Qrose  sugar()	PPKPUPPP
Qroti  #02	OPPPPMTP
Qroti  dish(-	PRPPNPPP
Qroti  unknown3	TPOPNPPP
Qruffle  cheese()	PMOPTPPP
Qrum and drink(-	PKPPUPPP
Qrye  snack()	PJPPVPPP
Qsabzi  dish()	PRQPMPPP
Qsaid  #exact	LPPPPTPP
Qsalad  #01	SPPPPSJP
Qsalad  bread()	PUMPNPPP
Qsalad  bread(-	PJNPXPPP
Qsalad  cafe()	PTOPMPPP
Qsalad  dish(-	PMNPUPPP
Qsalad  food3	ONVPMPPP
Qsalad  fruit()	OTPPMPPP
Qsalad  grain()	PLTPPPPP
Qsalad  meat-)	PUPPKPPP
Qsalad  sweet()	PNMPUPPP
Qsalad  unknown3	RORPNPPP
Qsalad  vegetable()	PMUPOPPP
Qsalad comma detail	OPKPVPPP
Qsalad with cheese()	PMPPTPPP
Qsalad with cured()	POKPUPPP
Qsalad with detail	RMLPUPPP
Qsalad with food2	OOTPNPPP
Qsalad with fruit()	PKVPOPPP
Qsalad with sauce()	PTMPOPPP
Qsalad with sauce(-	POMPUPPP
Qsalad with vegetable()	SOKPTPPP
Qsalmon  chatter	WNOPLPPP
Qsalmon  dish(-	PNOPRPPP
Qsalmon  food3	PNMPUPPP
Qsalmon  vegetable()	PMNPUPPP
Qsalmon and dish-)	PVPPJPPP
Qsalsa  alcohol()	PMOPTPPP
Qsalt  #exact	RPPPTOMO
Qsalt  cafe()	PLPPTPPP
Qsalted  food2	OPMPTPPP
Qsamgyeopsal with vegetable()	PSNPOPPP
Qsandwich  #03	MPPPOOUP
Qsandwich  bread(-	PMWPMPPP
Qsandwich  snack()	ORMPQPPP
Qsandwich  snack(-	PVNPMPPP
Qsandwich comma bread()	PTLPPPPP
Qsandwich with bread()	PNXPJPPP
Qsandwich with detail	ROJPVPPP
Qsandwich with food2	MOPPVPPP
Qsandwich with food3	MNXPNPPP
Qsandwich with meat(-	PPPPPPPP
Qsardine with bread()	PNNPTPPP
Qsauce comma #unit	OPPPPOLV
Qsauce comma sauce(-	PKPPUPPP
Qsauce with food2	PNNPTPPP
Qsausage  #02	OPPPNNVP
Qsausage  sauce()	PNPPRPPP
Qsausage  vegetable()	PSMPPPPP
Qsausage with a	PPPPSMPP
Qsausage with measure	MPSPPSOP
Qsausage with vegetable()	PKUPPPPP
Qsauteed  fish()	VNPPLPPP
Qsauteed  vegetable()	PLOPUPPP
Qsavoured  a	LPPPPTPP
Qscampi and dish-)	PMPPSPPP
Qseat  #unit	UPPPPMNP
Qseed  chatter	KPPPUPPP
Qself  unknown1	MPPPTPPP
Qserving  detail	LVPPOPPP
Qset  a	OPPPVLPP
Qset  measure	PPPPPSMP
Qset with grain()	PLUPPPPP
Qshake  sweet()	PPSPMPPP
Qshandy  alcohol()	PPTPLPPP
Qshandy comma #w0	UPPPPMOP
Qshaobing with sandwich-)	PTOPMPPP
Qshawarma  unknown3	JPPPVPPP
Qshort and sweet()	TOOPOPPP
Qshrimp  dish()	PNNPSPPP
Qshrimp  food2	OOMPVPPP
Qshrimp comma detail	OPSPMPPP
Qsiakap  #w2	POPPUONP
Qside  chatter	LPPPTPPP
Qsince  detail	UNNPPPPP
Qsingle  measure	IPPPPRUP
Qsixinch with cheese()	PKUPOPPP
Qsize  a	SPPPPMPP
Qsized  measure	KOPPPUQP
Qskip  sauce(-	NMNXOPPP
Qskipped  bread()	ULPOPPPP
Qskipped  potato()	VMPMPPPP
Qslice  food2	NPVPLPPP
Qsliced  bread()	VNPOMPPP
Qslow  detail	RPLPRPPP
Qsmall  detail	LQTPOPPP
Qsmall  grain()	OLRPOSRP
Qsmall  measure	LNOPMOTV
Qsmoothy  fruit()	POTPNPPP
Qsmoothy with fruit()	PMTPOPPP
Qsnack  nut()	MUNPPPPP
Qsnapple  fruit()	PKOPVPPP
Qsoba  detail	LPUPOPPP
Qsoda  sweet()	NPUPMPPP
Qsoft  bean()	PPMPSPPP
Qsoft  bread()	LTPPPPPP
Qsome  egg()	NLVPPPPP
Qsome  fruit()	JYNOOPPP
Qsome  potato(-	NUNPPPPP
Qsome  vegetable()	KVQOPPPP
Qsoreen  measure	OPPPUPLP
Qsorry  #02	KPPPPPUP
Qsoup  bread()	PTPPLPPP
Qsoup  detail	VSIPOPPP
Qsoup  food2	VPOPLPPP
Qsoup  grain()	PNSPNPPP
Qsoup  vegetable()	PVJPPPPP
Qsoup comma unknown1	SPPPMPPP
Qsoup with detail	NLWPOPPP
Qsoup with dish(-	PLTPPPPP
Qsoup with soup(-	PUKPPPPP
Qsoup with vegetable()	PNSPPPPP
Qsour  fruit()	VJOPQPPP
Qsour  meat()	OPLPUPPP
Qsoyjoy  fruit()	POVPKPPP
Qspinach  sauce()	PSQPLPPP
Qspinach  vegetable()	PJOPWPPP
Qspinach and cheese()	POQPQPPP
Qsponge  sugar()	PPSPMPPP
Qstale  bread()	PPLPTPPP
Qsteak comma meat(-	PMOPTPPP
Qsteamed and detail	PPLPUPPP
Qsteamed with food2	VPJPPPPP
Qstill  detail	TPNPOPPP
Qstirfry  vegetable()	PMFP]PPP
Qstirfry with grain()	PUNPNPPP
Qstole  #02	KPPPPUPP
Qstole  #03	LPPPPUPP
Qstrawberry  detail	WPNPLPPP
Qstrawberry  food3	PPNPTPPP
Qstrawberry  sweet()	ONLPWPPP
Qstrawberry and fruit()	PJQPTPPP
Qstudded with fruit()	PMTPPPPP
Qstuffing comma detail	OPKPVPPP
Qsuan with bread()	PTLPPPPP
Qsub  cured()	PNTPNPPP
Qsub  measure	PPOPMNVP
Qsubstitute comma detail	PPMPTPPP
Qsubway  measure	PPPPUNMP
Qsuch  a	WPPPPIPP
Qsugar  detail	MSNROPPP
Qsugar comma food2	NPLPVPPP
Qsugarfree  detail	OPUONPPP
Qsugarfree with sugar()	PULPOPPP
Qsundae with sweet(-	PKUPPPPP
Qsunny  measure	LPPPUPOP
Qsuper  vegetable()	POLPVPPP
Qsurf and unknown2	MPPPTPPP
Qsushi  dish(-	MOOPUPPP
Qsweet  detail	LTPPPPPP
Qsweet  food2	OPMPTPPP
Qsweet  vegetable()	PPKPUPPP
Qsweet  yogurt()	PLPPTPPP
Qsweet and detail	NPKPWPPP
Qsweet and spice()	PPMPTPPP
Qsweetened with sugar()	PLOPVPPP
Qsyrup  detail	TLPPPPPP
Qsyrup and sugar()	PLPPTPPP
Qt  #02	PPPPVLOP
Qtable  #03	VOPPPLPP
Qtaco  #02	OPPPNNUP
Qtaco  food2	OOMPUPPP
Qtaco comma meat()	PPKPUPPP
Qtaco with food3	OUMPPPPP
Qtake  #03	NPPPVPMP
Qtanghulu  fruit()	PNTPMPPP
Qtea  #02	SPOPRRJP
Qtea  #04	OPUPNPOP
Qtea  detail	ONVONPPP
Qtea  food3	UOQPLPPP
Qtea  measure	QPOPNMUP
Qtea  unknown3	XNMPNPPP
Qtea with fruit()	PJVPOPPP
Qtea with milk()	NWLPOPPP
Qtea with sugar()	ONUPMPPP
Qteddy  measure	PPPPMPTP
Qtelur  #w0	PPPPVNMP
Qtelur  food3	ONMPVPPP
Qthali with dish()	PNSPPPPP
Qthat  #w1	UPPPPNMP
Qthat  a	SPPPPMPP
Qthat  detail	LPQPSPPP
Qthin  food2	OOOOTPPP
Qthose  #w2	UPPPPNLP
Qto  #exact	JPPPPSRQ
Qto  #w2	MPPPPSPP
Qto  aunit	JPPPPRTP
Qto  bread(-	TLPPPPPP
Qto  fruit()	ULOPPPPP
Qto  measure	XPPPOOKP
Qto  meat()	TOMPPPPP
Qtoast  cafe(-	PUPPKPPP
Qtoast  detail	NWNPNPPP
Qtoasted  detail	OPLPVPPP
Qtoasted with fat()	NYKPOPPP
Qtofu  chatter	KPPPUPPP
Qtofu  dish(-	PMPPTPPP
Qtofu  dish-)	PWPPIPPP
Qtokyo  soup(-	PMNPUPPP
Qtomato  bread()	PSQPLPPP
Qtomato  grain()	PLPPUPPP
Qtomato  meat()	PONPSPPP
Qtomato  soup()	PMMPVPPP
Qtomato and egg()	PLPPUPPP
Qtomato with bread()	PMQPSPPP
Qtook  #w1	KPPPPPVP
Qtopped with food2	PTLPPPPP
Qtopped with food3	NMUPPPPP
Qtorta  food3	TOOPMPPP
Qtortilla  #exact	PPPPPTMP
Qtsukemen  measure	OPOPNPTP
Qtuna  grain()	PPRPNPPP
Qtuna  unknown3	MNOPWPPP
Qturkey and cheese()	PLOPUPPP
Quh  a	JPPPPVPP
Qultra  detail	OPLPUPPP
Qum  a	MPPPPSPP
Qumaibo  soup(-	PMUPNPPP
Qunsweetened  detail	OOOOTPPP
Qup  chatter	UPPPKPPP
Qupma with vegetable()	PMSPPPPP
Quttapam  dish()	PTOPMPPP
Qvada  #02	MPPPPNVP
Qvegetable  grain()	PKPPUPPP
Qvegetable  unknown3	VNPPLPPP
Qvegetable colon vegetable()	PPMPTPPP
Qvegetable comma sauce()	PLOPUPPP
Qvegetable comma sauce(-	PLNPVPPP
Qvermicelli  grain()	PPKPUPPP
Qvermicelli  vegetable()	PLPPTPPP
Qvodka with drink(-	PMSPPPPP
Qwaffle  nut(-	PVMPMPPP
Qwaffle with fruit()	PTMPPPPP
Qwalker  snack--	PPWPIPPP
Qwanted  sweet()	SMPPPPPP
Qwarm  bread()	MUOPOPPP
Qwas  #02	LPPPPRSP
Qwas  aunit	UPPPPMOP
Qwas  bread()	TLPPPPPP
Qwas  dish(-	MSPPPPPP
Qwas  food3	LRSPPPPP
Qwas  meat()	LTQPPPPP
Qwas  soup()	KUPPPPPP
Qwas  sweet(-	LTPPPPPP
Qwas  vegetable()	PKVPPPPP
Qwasabi  vegetable()	PJPPVPPP
Qwater  chatter	UOPPLPPP
Qwater  food2	PPKPVPPP
Qwater  snack()	PMPPTPPP
Qwater  sweet()	PVOPKPPP
Qwater  unknown3	NMNPWPPP
Qweighed  detail	IPWPPPPP
Qwell  #w0	MPPPPPTO
Qwendy  measure	NPPPTPOP
Qwent  fruit()	TLPPPPPP
Qwere  sweet()	KUPPPPPP
Qwheat  #02	PPPPPLTP
Qwheat with chatter	LPUPOPPP
Qwhite comma detail	PPUPKPPP
Qwhole  dish()	SJSPOPPP
Qwhole  measure	SNPPQQON
Qwholemeal  bread()	PNPPSPPP
Qwhopper  food3	MNOPVPPP
Qwild  grain()	PLOPVPPP
Qwine  sauce()	POLPUPPP
Qwing and dish-)	PTPPLPPP
Qwing with sauce(-	PLNPUPPP
Qwingstop  #03	NPPPMNVP
Qwithout  bread()	PPMTOPPP
Qwithout  chatter	MPOTQPPP
Qwithout  detail	MPOUOPPP
Qwithout  food2	JPOVPPPP
Qwithout  sauce()	NPOTOPPP
Qwithout  sauce(-	OONSPPPP
Qwithout  sweet()	MPOUPPPP
Qwithout  vegetable()	NONTPPPP
Qwonton with soup()	NMVPOPPP
Qword  vegetable()	TNPNPPPP
Qworth  grain()	NSPPPPPP
Qwrap  food2	UPPPLPPP
Qwrap  fruit()	OVNPNPPP
Qwrap  unknown3	SOOPOPPP
Qyakult  #05	JPPPXPOP
Qyerba  chatter	MPPPSPPP
Qyogurt  #02	RPPPPUJP
Qyogurt  #unit	PPPPPULP
Qyogurt  cereal()	PRRPLPPP
Qyogurt  detail	KQQPSPPP
Qyogurt  fruit()	PQTPLPPP
Qyogurt  sweet(-	PUOPLPPP
Qyogurt with cereal()	PTLPPPPP
Qytf  dish-)	PPVPJPPP
Qzosui with egg()	PLUPPPPP
Q乌龙奶茶  #w2	PPTPNOOP
Q剩  asize	UPPPPNNP
Q叉烧饭  #w0	PPUPPLOP
Q唐扬げ定食  #w0	PPUPPLPP
Q排骨便当  grain()	PKVPOPPP
Q菜  fish()	PSRPKPPP
Q萝卜糕加蛋  measure	PPPPPVKP
Q要  grain()	MNPVPPPP
Q酒酿  measure	OPPPUOMP
Q酸奶碗  yogurt(-	POUPLPPP
Q里  grain()	UPLOPPPP
Q食咗  measure	KPPPPUPP
Q黄焖鸡米饭  grain()	OMUPOPPP
Q양  vegetable()	PPLPTPPP
R#0/04  detail  food()	POMPSPPP
R#01  chatter  #03	JTPPSPPP
R#01  chatter  food()	TMPPPPPP
R#01  chatter ^ ^	NLWPOPPP
R#01  detail ^ ^	PPVPJPPP
R#01  food()  chatter	PTMPPPPP
R#01  food() and food()	PLTPPPPP
R#01  food2  chatter	MUPPPPPP
R#01  food2  food()	ULOPPPPP
R#01  food2  food(-	VJPPPPPP
R#01  food3  chatter	LUPPPPPP
R#01  food3  food()	PTLPPPPP
R#01  unknown3  #exact	YGPPPPPP
R#01  unknown3 ^ ^	LVLPRPPP
R#02  #02 ^ ^	UPPPPOLP
R#02  #w2  food()	PLPPPUPP
R#02  chatter  chatter	F[PPPPPP
R#02  chatter(-  food-)	LRPPSPPP
R#02  food()  #02	OKVPPPPP
R#02  food()  #exact	MSQOOPPP
R#02  food()  food(-	UNMPPPPP
R#02  food() comma #exact	SSNPMPPP
R#02  food() comma #unit	PVKPPPPP
R#02  food() comma food()	RMSPOPPP
R#02  food() with food()	PHYPPPPP
R#02  food2  chatter	MUOPPOPP
R#02  food2  unknown3	TLPPPPPP
R#02  food3  food(-	RJSPQPPP
R#02  unknown2  food()	JVPPPPPP
R#02  unknown2 ^ ^	UONPOPPP
R#02  unknown3  chatter	JWPPPPPP
R#02  unknown3  food(-	VKPPPPPP
R#02  unknown3 ^ ^	MRMPUPPP
R#02 colon #01  food()	SPPPQLPP
R#02size  food() ^ ^	PUMPOPPP
R#03  food(-  food-)	SKRPQPPP
R#03  food2  food()	RKOPTPPP
R#03 with food()  food()	OUMPPPPP
R#04  food() ^ ^	UKNPRPPP
R#05  unknown3  #05	KUPPPPPP
R#exact  #02  #w2	LOPPPTPP
R#exact  chatter  chatter	KOVPPPPP
R#exact  detail  #exact	TNNPPPPP
R#exact  detail  detail(-	SQMPPPPP
R#exact  detail  food2	KVPPOPPP
R#exact  detail  measure	KVOPPPPP
R#exact  detail  unknown3	PSKRPPPP
R#exact  detail ^ ^	NLVQPPPP
R#exact  detail comma detail	SLRPPPPP
R#exact  food()  food()	NUNPPPPP
R#exact  food()  food(-	YHOPPPPP
R#exact  food()  food2	LTOPPPPP
R#exact  food()  unknown2	SMPPPPPP
R#exact  food()  unknown3	QKTPPPPP
R#exact  food() ^ ^	SLSPOPPP
R#exact  food() and aunit	PUKPPPPP
R#exact  food() comma food()	OULPPPPP
R#exact  food() comma measure	PQOPPPPP
R#exact  food() stop #exact	PTMPPPPP
R#exact  food(-  chatter--	PLUPPPPP
R#exact  food(-  food-)	PQSPNOPP
R#exact  food(-  food--	PUMPOPPP
R#exact  food(- and food--	PTMPPPPP
R#exact  food1  food()	LWMPPPPP
R#exact  food2  chatter	JQWPNPPP
R#exact  food2  detail	TLPPPPPP
R#exact  food2  food2	MUNPPPPP
R#exact  food2 ^ ^	XIQPOPPP
R#exact  measure  chatter	NLPPPWPP
R#exact  unknown3  #exact	KTQPPPPP
R#exact colon food() colon #exact	PTLPPPPP
R#exact comma detail  food()	NVMPOPPP
R#exact line detail(-  food-)	PSOPOPPP
R#exact with chatter ^ ^	KPUPPPPP
R#unit  #unit  food()	PPPPPTMP
R#unit  chatter  detail	LWOPOPPP
R#unit  chatter  detail(-	SMPPPPPP
R#unit  chatter  food(-	VKPPPPPP
R#unit  chatter(-  food-)	TJRPPPPP
R#unit  detail  detail	JQWPNPPP
R#unit  detail  food()	PUMOPPPP
R#unit  food()  #unit	NVOPNPPP
R#unit  food()  chatter	OSNPPPPP
R#unit  food()  food2	PTLPPPPP
R#unit  food() ^ ^	NSRONPPP
R#unit  food() and a	PFZPPPPP
R#unit  food() and food()	PULPPPPP
R#unit  food() comma food()	OKVPPPPP
R#unit  food(-  food-)	OPUONOOO
R#unit  food2  food()	KQUPOPPP
R#unit  food2  unknown2	TMPPPPPP
R#unit  food3  food(-	NWKPOPPP
R#unit  measure  food()	PWPPPLMP
R#unit  unknown2  food()	LUPPPPPP
R#unit  unknown2  food3	KUOPPPPP
R#unit  unknown2 ^ ^	LTPPPPPP
R#unit  unknown3  #unit	IYOPPPPP
R#unit  unknown3  food()	FZPQOPPP
R#unit  unknown3  food(-	XIOPPPPP
R#unit  unknown3 ^ ^	QMQROPPP
R#unit comma food()  #unit	PVKPPPPP
R#unit line #unit ^ ^	OPPPPMUO
R#unit with food() ^ ^	PSNPPPPP
R#w0  chatter  food()	JUOPQPPP
R#w0  chatter ^ ^	UOOPNPPP
R#w0  food()  #w0	LOVPPPPP
R#w0  food()  food(-	TLNPRPPP
R#w0 with food() ^ ^	OWKPOPPP
R#w1  detail  detail(-	LTPPPPPP
R#w1  food(-  food-)	NTSPMPPP
R#w1  unknown3  food()	TKOPRPPP
R#w2  detail  food(-	WJPPPPPP
R#w2  detail(-  food-)	OSOPPPPP
R#w2  food()  chatter	MTOPPPPP
R#w2  food(-  food-)	NVRPKPPP
R#w2  food2  unknown2	TLPPPPPP
R#w2  unknown2  food()	ISPPUPPP
R#w2  unknown3  food()	KRNPUPPP
R#w2size  #w1 ^ ^	JOPPPPWP
R#x2  food()  food()	PLTPPPPP
R^  #0.02  food()	MIPPPZPP
R^  #0/00  chatter	WRPPPGPP
R^  #0/00  food()	NNPPPUPP
R^  #01  food()	NNPPPTPP
R^  #01  food2	LOPPPUPP
R^  #01  food3	UPPPPKPP
R^  #01  unknown3	LPPPPUPP
R^  #01 comma #02	LPPPPUPP
R^  #01 stop food()	YOPPPIPP
R^  #01 stop food(-	UPPPPLPP
R^  #02  chatter	WOPPPKPP
R^  #02  detail	LOPPPUPP
R^  #02  food()	MNPPPVPP
R^  #02  food(-	KSPPPSPP
R^  #02  food1	VNPPPLPP
R^  #02  seller	JNPPPXPP
R^  #02  unknown1	TOPPPMPP
R^  #02  unknown2	MPPPPTPP
R^  #02  unknown3	ROPPPOPP
R^  #03  chatter	XSPPPFPP
R^  #03  detail	KNPPPWPP
R^  #03  detail(-	MOPPPUPP
R^  #03  food()	JMPPPZPP
R^  #03  food(-	JPPPPVPP
R^  #03  seller	KOPPPVPP
R^  #03  unknown1	SSPPPJPP
R^  #04  food()	HPPPPYPP
R^  #04  food(-	KQPPPUPP
R^  #04  food1	XMPPPLPP
R^  #04  food2	HTPPPTPP
R^  #04  unknown3	VMPPPNPP
R^  #05  chatter	LQPPPRPR
R^  #05  food(-	MUPPPOPP
R^  #05  food3	XKPPPNPP
R^  #05  unknown1	WLPPPNPP
R^  #exact  chatter	UPPPPKPP
R^  #exact  food()	LPPPPUPP
R^  #exact  food2	HPPPPXPP
R^  #exact  measure	UPPPPKPP
R^  #exact comma #exact	KPPPPVOP
R^  #unit  chatter	SQPPPLPP
R^  #unit  food(-	QTPPPLPP
R^  #unit  food3	OMPPPTPP
R^  #unit  seller	MMPPPWPP
R^  #w0  chatter	URPPPKPO
R^  #w0  food()	HPPPPYPP
R^  #w0  food(-	KTPPPRPP
R^  #w0  seller	MOPPPUPP
R^  #w0  unknown1	WPPPPJPP
R^  #w1  chatter	WPPPPJPP
R^  #w1  food()	HNPPP[PP
R^  #w2  chatter	MLPPPWPP
R^  #w2  detail()	OMPPPUPP
R^  #w2  detail(-	PMPPPTPP
R^  #w2  energy	NOPPPLPW
R^  #w2  unknown1	PVPPPKPP
R^  #w2  unknown3	OWPPPIPP
R^  #w3  #w4	SPPPPMPP
R^  #w3  food()	RMPPPQPP
R^  #w4  food()	JQPPPUPP
R^  #w5  chatter	NMPPPUPP
R^  #w5  food2	NTPPPNPP
R^  a  chatter	SPPPPMPP
R^  a  detail(-	JOPPPWPP
R^  a  food()	>PPPPbPP
R^  a  food(-	JOPPPYPP
R^  a  unknown3	HPPPPXPP
R^  asize  chatter	UPPPPKPP
R^  chatter  #03	VJPPPPPP
R^  chatter  #04	JVPPPPPP
R^  chatter  a	TMPPPPPP
R^  chatter  chatter	VNPPONPP
R^  chatter  detail	NSPPPPPP
R^  chatter  detail(-	JWPPPPPP
R^  chatter  energy	VJPPPPPP
R^  chatter  food()	ORPPPOPP
R^  chatter  food(-	JWPPPPPP
R^  chatter  food3	HXPPPPPP
R^  chatter  measure	JWPPPPPP
R^  chatter  unknown1	YHPPPOPP
R^  chatter  unknown2	WJPPPPPP
R^  chatter colon food()	XIPPPPPP
R^  chatter colon food(-	SMPPPPPP
R^  chatter()  chatter	WIPPPPPP
R^  chatter()  food()	KXPPPNPP
R^  chatter()  food(-	IZPPPOPP
R^  detail  #04	VJPPPPPP
R^  detail  #exact	VJPPPPPP
R^  detail  a	UKPPPPPP
R^  detail  aunit	WIPPPPPP
R^  detail  chatter	YGPPPPPP
R^  detail  detail	KVPPPPPP
R^  detail  detail(-	JVPPPPPP
R^  detail  energy	SMPPPPPP
R^  detail  food()	IZOPOOPP
R^  detail  food(-	F\\PPOPPP
R^  detail  food2	OQPPPPPP
R^  detail  food3	IXOPPPPP
R^  detail  unknown1	[EPPPPPP
R^  detail  unknown2	XHPPPPPP
R^  energy  chatter	PNPPPMOW
R^  energy  detail(-	OPPPPVPK
R^  energy  food()	MOPPPXPM
R^  energy  unknown2	TPPPPMPO
R^  food()  #02	HXPPPPPP
R^  food()  #03	JWPPPPPP
R^  food()  #exact	D]PPPPPP
R^  food()  #unit	E]OPPPPP
R^  food()  #x2	JVPPPPPP
R^  food()  chatter	]DPPPPPP
R^  food()  energy	VJPPPPPP
R^  food()  food()	HZOPPOPP
R^  food()  food(-	HYPPPPPP
R^  food()  food1	\\DPPPPPP
R^  food()  food2	VJPPPPPP
R^  food()  measure()	JVPPPPPP
R^  food()  unknown1	ZFPPPPPP
R^  food()  unknown2	\`APPPPPP
R^  food()  unknown3	UKPPPPPP
R^  food() and #02	MSPPPPPP
R^  food() and chatter	ULPPPPPP
R^  food() and food()	KWOPPPPP
R^  food() and measure	VJPPPPPP
R^  food() and unknown2	UKPPPPPP
R^  food() colon #02	SMPPPPPP
R^  food() colon chatter	XHPPPPPP
R^  food() colon food()	IXPPPPPP
R^  food() colon food(-	TLPPPPPP
R^  food() comma #exact	MSPPPPPP
R^  food() comma chatter	KVPPPPPP
R^  food() comma detail(-	IXPPPPPP
R^  food() comma food()	D]OPPPPP
R^  food() comma food(-	HYPPPPPP
R^  food() line food()	MSPPPPPP
R^  food() stop a	JVPPPPPP
R^  food() stop chatter	JVPPPPPP
R^  food() stop food()	JVPPPPPP
R^  food() with #02	JVPPPPPP
R^  food() with #exact	JWPPPPPP
R^  food() with #unit	HXPPPPPP
R^  food() with a	NRPPPPPP
R^  food() with aunit	JVPPPPPP
R^  food() with chatter	VJPPPPPP
R^  food() with food()	HYPPOPPP
R^  food() with food(-	LTPPPPPP
R^  food(-  food-)	TSNOOMOO
R^  food(- with food-)	OMUPPPPP
R^  food1  chatter	\\FPPPOPP
R^  food1  detail	LUPPPPPP
R^  food1  food(-	JWPPPPPP
R^  food2  #02	VJPPPPPP
R^  food2  chatter	\`APPPPPP
R^  food2  detail	OQPPPPPP
R^  food2  detail(-	JWPPPOPP
R^  food2  food()	HZOPOOPP
R^  food2  food(-	F\\PPPOPP
R^  food2  measure	KUPPPPPP
R^  food2  unknown1	YHPPPPPP
R^  food2  unknown2	VKPPPPPP
R^  food2  unknown3	WIPPPPPP
R^  food2 and unknown3	VKPPPPPP
R^  food2 comma detail	LUPPPPPP
R^  food2 with chatter	VJPPPPPP
R^  food2 with food()	KVPPPPPP
R^  food3  #04	UKPPPPPP
R^  food3  #unit	KUPPPPPP
R^  food3  detail	LTPPPPPP
R^  food3  detail(-	LTPPPPPP
R^  food3  energy	TLPPPPPP
R^  food3  food()	NUOPOOPP
R^  food3  food(-	E]OPPOPP
R^  food3  unknown2	TLPPPPPP
R^  food3 stop food()	SMPPPPPP
R^  measure  #03	NVPPPLPP
R^  measure  #04	UOPPPLPP
R^  measure  #exact	KOPPPVPP
R^  measure  chatter	XQPPOHPP
R^  measure  food(-	JQPPPVPP
R^  measure  food1	RUPPPJPP
R^  measure  measure	JOPPPXOP
R^  measure  measure()	JNPPPXOP
R^  measure  milk()	OLPPPVOP
R^  measure  seller	LMPPPYPP
R^  measure  seller(-	NLPPPVPP
R^  measure  unknown3	TOPPPMPP
R^  seller  #02	SMPPPPPP
R^  seller  #03	TLPPPPPP
R^  seller  #unit	VKPPPPPP
R^  seller  detail	KUPPPPPP
R^  seller  detail(-	JWPPPPPP
R^  seller  food()	H[PPPOPP
R^  seller  food(-	E^PPPOPP
R^  seller  food3	LTPPPPPP
R^  seller  measure	VKPPPPPP
R^  seller  unknown3	KVPPPPPP
R^  seller(-  detail--	TMPPPPPP
R^  seller(-  food--	NUPPPNPP
R^  unknown1  chatter	WKPPPOPP
R^  unknown1  food2	JWPPPPPP
R^  unknown2  chatter	YIPPPOPP
R^  unknown2  detail(-	KUPPPPPP
R^  unknown2  food2	JVPPPPPP
R^  unknown2  unknown2	VKPPPPPP
R^  unknown2 and unknown2	MSPPPPPP
R^  unknown3  #02	XHPPPPPP
R^  unknown3  #03	UKPPPPPP
R^  unknown3  #04	VJPPPPPP
R^  unknown3  #05	YGPPPPPP
R^  unknown3  #exact	IYPPPOPP
R^  unknown3  #w0	JVPPPPPP
R^  unknown3  chatter	[FPPPPPP
R^  unknown3  energy	XHPPPPPP
R^  unknown3  food()	HYPPPPPP
R^  unknown3  food(-	G[PPPOPP
R^  unknown3  food3	IXPPPPPP
R^  unknown3  unknown1	XIPPPPPP
R^  unknown3 and food()	SMPPPPPP
R^  unknown3 colon food3	LUPPPPPP
R^  unknown3 comma detail(-	LUPPPPPP
R^  unknown3 comma food()	GZPPPPPP
R^  unknown3 comma food(-	JVPPPPPP
R^  unknown3 line food(-	LTPPPPPP
R^  unknown3 stop food(-	IXPPPPPP
R^  unknown3 with food(-	KVPPPPPP
Ra  chatter  food()	ULPPPPPP
Ra  chatter  food1	KUPPPPPP
Ra  chatter  measure	[EPPPPPP
Ra  chatter  measure()	ULPPPPPP
Ra  detail  food()	JQVPOPPP
Ra  detail  food(-	MOTPPPPP
Ra  detail ^ ^	UPLPPPPP
Ra  food()  food()	TKOPRPPP
Ra  food()  food(-	VJPPPPPP
Ra  food()  food1	LOVPPPPP
Ra  food()  measure()	XHPPPPPP
Ra  food() ^ ^	OPTOOPPP
Ra  food() and a	RSLPOPPP
Ra  food() comma unknown1	TMPPPPPP
Ra  food() with food()	LYMPPPPP
Ra  food(-  food-)	QTNOOPOP
Ra  food2  chatter	MVNPOPPP
Ra  food2  food(-	VJPPPPPP
Ra  food3 ^ ^	OVMPOPPP
Ra  unknown2  chatter	LSPPRPPP
Ra  unknown2  food(-	WJPPPPPP
Ra  unknown2 ^ ^	KVNPQPPP
Ra  unknown3  chatter	KVPPPPPP
Ra  unknown3  food()	XHPPPPPP
Ra  unknown3  food2	JVPPPPPP
Ra  unknown3  measure	KUPPPPPP
Ra  unknown3 ^ ^	JYNPOPPP
Rasize  food(-  food-)	KXNPOPPP
Raunit  #w2  food()	PUPPPKPP
Raunit  chatter  detail	UNOPOPPP
Raunit  detail  detail(-	VKOPPPPP
Raunit  detail  food()	LXOPOPPP
Raunit  detail  food(-	TNOPOPPP
Raunit  detail(-  food--	PULPPPPP
Raunit  food()  chatter	I[MPPPPP
Raunit  food()  food(-	VLNPPPPP
Raunit  food()  food2	SLRPPPPP
Raunit  food()  unknown2	TJSPPPPP
Raunit  food() ^ ^	OPUONPPP
Raunit  food() and a	PUKPPPPP
Raunit  food(-  food-)	OTROOOOO
Raunit  food(- and food-)	LUOPPPPP
Raunit  food1  food()	NTOPPPPP
Raunit  food1  food2	TLPPPPPP
Raunit  food2  food(-	WJOPPPPP
Raunit  food2 ^ ^	OVMPOPPP
Raunit  food3  food()	WJOPPPPP
Raunit  unknown3  food()	WJPPPPPP
Raunit  unknown3 ^ ^	KXOPOPPP
Raunit with food() and food()	PIWPPPPP
Rchatter  #01  chatter	UPPPPKPP
Rchatter  #01  food3	KPPPPRSP
Rchatter  #02  food2	KPPPPUPP
Rchatter  #02  food3	MPPPPUNP
Rchatter  #02  unknown3	VPPPQKOP
Rchatter  #03  unknown1	SPPPPNPP
Rchatter  #04 ^ ^	MPPPPPTP
Rchatter  #05  unknown3	JPPPPPPV
Rchatter  #exact  detail	SPPPPJTP
Rchatter  #exact  detail(-	OPPPPVKP
Rchatter  #exact  food(-	KPPPPVOP
Rchatter  #exact  food3	PPPPPVKP
Rchatter  #exact  measure	KPPPPVPP
Rchatter  #exact ^ ^	PPPPPORP
Rchatter  #unit  food()	ROPPPTLP
Rchatter  #unit  unknown3	NOPPPSPP
Rchatter  #unit ^ ^	PPPPPOPR
Rchatter  #w0  food(-	KPPPPVPP
Rchatter  #w0 ^ ^	LOOOOOOY
Rchatter  #w0 with food()	OPPPPNVN
Rchatter  #w1  chatter	VPPPPLOP
Rchatter  #w1  food()	LPPPPUOP
Rchatter  #w1  food(-	NPPPSSMP
Rchatter  #w2  chatter	WOOPPLOP
Rchatter  #w2  detail	KOPPPTSP
Rchatter  #w2  unknown2	ONPPPUOP
Rchatter  #w2  unknown3	NPPPPNUP
Rchatter  #w2 comma chatter	SPPPPLQP
Rchatter  #w2 comma unknown1	UPPPPOMP
Rchatter  #w2size  #w1	OPPPPOTP
Rchatter  #w3  unknown3	NPPPPOSP
Rchatter  a  food1	TPPPPJRP
Rchatter  a  unknown1	UPPPPKPP
Rchatter  asize  chatter	SPPPPONP
Rchatter  asize  detail(-	NPPPPTPP
Rchatter  aunit  chatter	SPPPPLRP
Rchatter  aunit ^ ^	LPPPPNRU
Rchatter  chatter  #02	MPPPTPPP
Rchatter  chatter  chatter	PPOPRPPP
Rchatter  chatter  detail(-	PNPPRPPP
Rchatter  chatter  food()	JORPWPPP
Rchatter  chatter  food3	KSPPRPPP
Rchatter  chatter  seller	SPPPMPPP
Rchatter  chatter ^ ^	UOPPOPOO
Rchatter  detail  chatter	TOSOLPPP
Rchatter  detail  food()	GQWORPPP
Rchatter  detail ^ ^	UOIOUPOP
Rchatter  detail with food()	LPOPUPPP
Rchatter  detail()  food()	KOVPPPPP
Rchatter  detail(-  food-)	QNROROOP
Rchatter  food()  #02	KUNPSPPP
Rchatter  food()  #exact	LUNPQPPP
Rchatter  food()  #unit	KRPPSPPP
Rchatter  food()  chatter	QTNOOOOO
Rchatter  food()  detail	UNMPPPPP
Rchatter  food()  energy	UKPPPPPP
Rchatter  food()  food()	DSWOTPPP
Rchatter  food()  food(-	ISSPRPPP
Rchatter  food()  food2	QMROQPPP
Rchatter  food()  measure	KQSPQPPP
Rchatter  food()  unknown1	VNMOPPPP
Rchatter  food()  unknown2	ZJMPOPPP
Rchatter  food()  unknown3	TGSPQPPP
Rchatter  food() ^ ^	UPJRQPOP
Rchatter  food() and a	KTPPQPPP
Rchatter  food() and aunit	LUNOQPPP
Rchatter  food() and detail(-	IVRPPPPP
Rchatter  food() and food()	IUTOPOPP
Rchatter  food() and food(-	JUQOQPPP
Rchatter  food() and unknown1	UMNPPPPP
Rchatter  food() colon food()	KVPPPPPP
Rchatter  food() comma #unit	VNMPPPPP
Rchatter  food() comma food()	GPXOSPPP
Rchatter  food() stop a	UKPPPPPP
Rchatter  food() stop aunit	VKPPPPPP
Rchatter  food() stop chatter	UNOOPPPP
Rchatter  food() stop food()	UKPPPPPP
Rchatter  food() with chatter	NVOPOPPP
Rchatter  food() with detail(-	KVOOQPPP
Rchatter  food() with food()	FYQQPPPP
Rchatter  food() with food(-	LUPPPPPP
Rchatter  food() with unknown1	WIPPPPPP
Rchatter  food() with unknown2	SMPPPPPP
Rchatter  food() with unknown3	TLPPPPPP
Rchatter  food(-  food-)	SMSPPOOO
Rchatter  food(- and food-)	UONPPPPP
Rchatter  food2  chatter	WNMOOPPP
Rchatter  food2  food()	JUQPQPPP
Rchatter  food2  food(-	OOPPRPPP
Rchatter  food3 ^ ^	YMJOQPOP
Rchatter  food3 and food()	KPVPPPPP
Rchatter  measure  detail(-	KOPPPVPP
Rchatter  measure  measure	LOPPUSOO
Rchatter  measure ^ ^	WQPOMONO
Rchatter  measure()  unknown1	TPPPPLPP
Rchatter  unknown2  food()	HPXPPPPP
Rchatter  unknown3 ^ ^	XMNNPPOO
Rchatter and food()  chatter	KWOPPPPP
Rchatter colon #01  food()	LPPPPTPP
Rchatter colon food(-  food-)	MTQOOPPP
Rchatter comma #01  chatter	RPPPPKTP
Rchatter comma #02  unknown2	VPPPPKPP
Rchatter comma a  food()	JPPPPWPP
Rchatter comma a  food(-	UPPPPKPP
Rchatter comma aunit ^ ^	NPPPPMVP
Rchatter comma food()  chatter	VQKOPPOP
Rchatter comma food()  food()	KQUPPPPP
Rchatter comma food()  unknown1	UNNPPPPP
Rchatter comma unknown1  food()	LPOPVPPP
Rchatter stop food()  food()	QLOPSPPP
Rchatter with a  food()	VPPPOKPP
Rchatter with a  food2	VPPPPJPP
Rchatter with chatter  food()	NPTPPPPP
Rchatter with detail  food()	OPUOOOPP
Rchatter with food()  chatter	UNLPQPPP
Rchatter with food()  food2	LNVPPPPP
Rchatter with food() ^ ^	MQRORPOP
Rchatter with food() and a	PVJPPPPP
Rchatter with food() and detail	OKWPPPPP
Rchatter with food2 ^ ^	RORPNPPP
Rchatter()  food(-  food-)	PKLSVPPP
Rdetail  #05 ^ ^	LOPPPPPU
Rdetail  #w0  food()	MOVPPOPO
Rdetail  a  chatter	OPPPPJXP
Rdetail  a  food()	POPPOXJP
Rdetail  a  food(-	QPPPPULP
Rdetail  a ^ ^	MPPPPOUP
Rdetail  a with food()	NOPPQKWP
Rdetail  aunit  food()	OPPPPWJP
Rdetail  aunit  food(-	UPPPPMNP
Rdetail  chatter  food()	NRPPQPPP
Rdetail  detail  chatter	OOJSTPPP
Rdetail  detail  detail	NSJPUPPP
Rdetail  detail  food()	JQNOYPOP
Rdetail  detail  measure	OPWOLPPP
Rdetail  detail()  food()	LSMPTPPP
Rdetail  detail() ^ ^	PNOPSPPP
Rdetail  detail(-  food-)	OMJO[PPP
Rdetail  detail(-  food--	PKPPVPPP
Rdetail  food()  #exact	OVNPMPPP
Rdetail  food()  detail(-	OPMPTPPP
Rdetail  food()  food()	LTHPYPPP
Rdetail  food()  food(-	OMLPYPPP
Rdetail  food()  measure	LSOPRPPP
Rdetail  food() ^ ^	NRKMYPPP
Rdetail  food() and a	NULOSPPP
Rdetail  food() and aunit	NVNPNPPP
Rdetail  food() and food()	MQKOWPPP
Rdetail  food() and food(-	PQKPTPPP
Rdetail  food() comma food()	NPGP[PPP
Rdetail  food() with food()	JRVONPPP
Rdetail  food(-  food-)	OPIO\\OOO
Rdetail  food1  food()	NNPPUPPP
Rdetail  food2  food()	LROPTPPP
Rdetail  food2 ^ ^	NSMPRPPP
Rdetail  food3  food()	KPRPTPPP
Rdetail  food3 ^ ^	PSKPRPPP
Rdetail  measure  food()	NSOPSNPP
Rdetail  measure  measure	OPOPNPVO
Rdetail  unknown3  food()	MPRPRPPP
Rdetail  unknown3  unknown3	SPQPLPPP
Rdetail  unknown3 ^ ^	MNQOUPPP
Rdetail and detail  chatter	NPMPUPPP
Rdetail and unknown1  detail	MPPPSPPP
Rdetail colon food(-  food-)	SMJPWPPP
Rdetail comma #exact ^ ^	PPPPPOTN
Rdetail comma chatter  detail	IPQPVPPP
Rdetail comma detail  food()	TRIPRPPP
Rdetail comma detail comma #exact	PPLPUPPP
Rdetail comma detail with food()	NOOPUPPP
Rdetail comma detail(-  food-)	PLNPVPPP
Rdetail comma food()  #exact	PXHPPPPP
Rdetail comma food()  #unit	PVJPPPPP
Rdetail comma food()  chatter	UKPPPPPP
Rdetail comma food(-  food-)	SMMPTPPP
Rdetail comma unknown1  food()	KPPPUPPP
Rdetail stop #exact  food()	PPPPPTMP
Rdetail stop food() ^ ^	PLPPTPPP
Rdetail with detail ^ ^	TPLPPPPP
Rdetail with food() ^ ^	NKSPUPPP
Rdetail with food() and food()	OLQPTPPP
Rdetail with food() and food(-	PVJPPPPP
Rdetail with food(-  food-)	PLSPSPPP
Rdetail with food2  food()	MNRPSPPP
Rdetail with unknown3 ^ ^	KPVPPPPP
Rdetail()  detail  food()	JVNPSPPP
Rdetail()  detail(-  food-)	ORLPTPPP
Rdetail()  detail(-  food--	PTLPPPPP
Rdetail()  energy ^ ^	PPPPPPLT
Rdetail()  food() ^ ^	PPNPSPPP
Rdetail()  food2  food()	ORMPRPPP
Rdetail() and food() ^ ^	PPMPTPPP
Rdetail() comma detail ^ ^	PPJPVPPP
Rdetail() stop food(-  food-)	PMPPTPPP
Rdetail() stop unknown1  food()	LPPPTPPP
Rdetail(-  detail--  food-)	OONOVOOO
Rdetail(-  food-)  #exact	PWPPIPPP
Rdetail(-  food-)  food()	PLMPXPPP
Rdetail(-  food-) ^ ^	JTMOXPOO
Rdetail(-  food--  food-)	QNNOWOOO
Renergy  #exact  food()	RPPPPNPP
Renergy comma food()  energy	NTNPPPPP
Rfood()  #0/00  food()	PPPPMVNP
Rfood()  #01  chatter	TPPPPRKP
Rfood()  #01  food()	PPPPOTMP
Rfood()  #01 ^ ^	MPPPNOWP
Rfood()  #01size  food()	PPPPPMSP
Rfood()  #02  #0.003	MPPPPPTP
Rfood()  #02  #03	LPPPPPTP
Rfood()  #02  detail	PPPPVLNP
Rfood()  #02  detail(-	NPPPPVMP
Rfood()  #02  food()	NPPPMVPP
Rfood()  #02  food(-	PPPPNNTP
Rfood()  #02  unknown2	LPPPNOWP
Rfood()  #02  unknown3	XPPPNQIP
Rfood()  #02 ^ ^	MPPPMPUR
Rfood()  #02 stop food()	SPPPPPNP
Rfood()  #03  #03	NPPPPPSP
Rfood()  #03  detail	OPPPOTMP
Rfood()  #03  food1	VPPPPPKP
Rfood()  #03 ^ ^	OPPPNPTP
Rfood()  #04  unknown3	LPPPOPVP
Rfood()  #04 ^ ^	UPPPNPMP
Rfood()  #05  food()	JPPPNPXP
Rfood()  #05 ^ ^	OOOPMPVP
Rfood()  #exact  chatter	SPPPONMT
Rfood()  #exact  detail	SPPPROJR
Rfood()  #exact  food()	NPPPPSQO
Rfood()  #unit  chatter	OPPPNRSO
Rfood()  #unit  food2	PPPPPWJP
Rfood()  #unit and food()	PPPPPMSP
Rfood()  #w0  food()	OQTPNSKO
Rfood()  #w1  chatter	TPPPPPLP
Rfood()  #w1  food()	PPOPPMUP
Rfood()  #w1  unknown3	MPSPOQNS
Rfood()  #w2  chatter	NOPPOPTP
Rfood()  a  detail(-	OPPPMUPP
Rfood()  a  food(-	NPPPMUPP
Rfood()  a  food3	OPPPTMPP
Rfood()  a  unknown2	VPPPKOPP
Rfood()  aunit  food()	PPPPOUMP
Rfood()  chatter  #02	UPPPLPPP
Rfood()  chatter  a	SPPPMPPP
Rfood()  chatter  chatter	UNPPNPPP
Rfood()  chatter  food2	VPPPKPPP
Rfood()  chatter  measure	UPPPKPPP
Rfood()  chatter  unknown1	XPOPJPPP
Rfood()  chatter  unknown2	RPUPJPPP
Rfood()  chatter  unknown3	VPNPMPPP
Rfood()  chatter comma unknown1	KPPPUPPP
Rfood()  chatter with detail(-	SPOPOPPP
Rfood()  chatter with food()	WONPLPPP
Rfood()  detail  #02	TOOPOPPP
Rfood()  detail  #exact	OLWPNPPP
Rfood()  detail  chatter	YNNONPPP
Rfood()  detail  detail	PMSQOPPP
Rfood()  detail  food()	HXQOQPPP
Rfood()  detail  food(-	JQOPWPPP
Rfood()  detail  unknown1	UPNPMPPP
Rfood()  detail ^ ^	ONVRKPPP
Rfood()  detail and food()	MPNPUPPP
Rfood()  detail comma detail(-	MOOPUPPP
Rfood()  detail with aunit	NPVPLPPP
Rfood()  detail with detail	WPLPNPPP
Rfood()  detail with detail(-	WPMPMPPP
Rfood()  detail with food()	\`NGPLPPP
Rfood()  detail with food(-	XOMPMPPP
Rfood()  detail with food2	UOLPOPPP
Rfood()  detail with food3	LPSRNPPP
Rfood()  detail()  food()	NUPPMPPP
Rfood()  detail(-  food-)	PUSPJPOP
Rfood()  food()  #exact	OISPUPPP
Rfood()  food()  #unit	OWPPJPPP
Rfood()  food()  #w0	PSNPPPPP
Rfood()  food()  #w1	TOLPQPPP
Rfood()  food()  chatter	PJPOXPOP
Rfood()  food()  chatter(-	NVMPOPPP
Rfood()  food()  detail	PNUPNPPP
Rfood()  food()  detail(-	OUQPLPPP
Rfood()  food()  food()	NUTOJPPP
Rfood()  food()  food(-	OUPPLPPP
Rfood()  food()  food1	POMPTPPP
Rfood()  food()  food2	QNVPLPPP
Rfood()  food()  food3	QQTPKPPP
Rfood()  food()  unknown1	SLRRMPPP
Rfood()  food()  unknown3	TPTPIPPP
Rfood()  food() ^ ^	NUSOLPPP
Rfood()  food() and food()	QMVPMPPP
Rfood()  food() and food(-	POUPMPPP
Rfood()  food() colon food()	PKOPWPPP
Rfood()  food() comma #exact	PNOPSPPP
Rfood()  food() comma #unit	PNUPLPPP
Rfood()  food() comma chatter	POZPHPPP
Rfood()  food() comma food()	POKPVPPP
Rfood()  food() comma food(-	PPHPYPPP
Rfood()  food() line chatter	PUPPKPPP
Rfood()  food() with unknown3	POSPNPPP
Rfood()  food(-  detail--	PMPPTPPP
Rfood()  food(-  food-)	OUUOIPOP
Rfood()  food1  #03	UPPPKPPP
Rfood()  food1  chatter	VPRPHPPP
Rfood()  food1  food()	OOVPMPPP
Rfood()  food2  #exact	NMPPUPPP
Rfood()  food2  chatter	SNTPLPPP
Rfood()  food2  detail	UROPKPPP
Rfood()  food2  food()	MUWPIPPP
Rfood()  food2  food(-	OUPPMPPP
Rfood()  food2  unknown3	WPMPLPPP
Rfood()  food2 ^ ^	MNMO[POO
Rfood()  food2 and food()	OPTPMPPP
Rfood()  food2 with aunit	TPPPMPPP
Rfood()  food2 with food()	XONPLPPP
Rfood()  food3  #exact	PSSPKPPP
Rfood()  food3  #unit	NLOPXPPP
Rfood()  food3  detail(-	PPUPLPPP
Rfood()  food3  food()	NTRPNPOP
Rfood()  food3  food3	SSQPIPPP
Rfood()  food3  unknown3	MQUPNPPP
Rfood()  food3 comma food()	POJPWPPP
Rfood()  food3 with food(-	OPVPLPPP
Rfood()  measure  #unit	PPPPPTMP
Rfood()  measure  #w1	XPNPKOPP
Rfood()  measure  food()	NPQOPVLO
Rfood()  measure  food(-	POOPQVLP
Rfood()  measure  measure	POOPKPRT
Rfood()  measure  measure()	OPOPLLTV
Rfood()  measure  unknown2	SPPPQMPP
Rfood()  measure  unknown3	PSSPSOHP
Rfood()  measure line food(-	PPNPNPUP
Rfood()  measure with food()	RPTPOOMP
Rfood()  measure(-  food-)	OURPLPOP
Rfood()  unknown1  #01	JPPPVPPP
Rfood()  unknown1  chatter	YPPPIPPP
Rfood()  unknown1  food()	YOSPHPOP
Rfood()  unknown1  unknown1	UPPPLPPP
Rfood()  unknown1  unknown3	UPPPLPPP
Rfood()  unknown2  chatter	[ONPJPOP
Rfood()  unknown2  unknown2	TPPPLPPP
Rfood()  unknown2 and food()	MPPPSPPP
Rfood()  unknown2 with food()	XOOPLPPP
Rfood()  unknown3  #exact	NMOPWPPP
Rfood()  unknown3  #unit	SMMPSPPP
Rfood()  unknown3  #w0	UOPPMPPP
Rfood()  unknown3  chatter	YOMPKPPP
Rfood()  unknown3  detail	KOTPSPPP
Rfood()  unknown3  food()	JVTQLPPP
Rfood()  unknown3  food(-	MTPPOPPP
Rfood()  unknown3  measure	MVRPKPPP
Rfood()  unknown3 with detail(-	TOPPMPPP
Rfood()  unknown3 with food()	UOPPMPPP
Rfood()  unknown3 with unknown3	MNOPVPPP
Rfood() and a  chatter	QPPPOPPP
Rfood() and a  unknown1	TPPPPLPP
Rfood() and detail  food()	PRSPMPPP
Rfood() and detail  food1	OMOPUPPP
Rfood() and detail  unknown3	OVMPNPPP
Rfood() and detail ^ ^	UPKPQPPP
Rfood() and detail with food()	VPKPOPPP
Rfood() and detail(-  food-)	OMSOSOOO
Rfood() and food()  chatter	QXQQGOPP
Rfood() and food()  detail()	PNPPRPPP
Rfood() and food()  detail(-	PKPPUPPP
Rfood() and food()  energy	PWQPIPPP
Rfood() and food()  food()	OIMP\\PPP
Rfood() and food()  food(-	PKPPUPPP
Rfood() and food()  food2	PJPPVPPP
Rfood() and food()  unknown1	PTQPKPPP
Rfood() and food() ^ ^	OTVRHOOO
Rfood() and food() and a	PSPPNPPP
Rfood() and food() comma chatter	OUPPMOPP
Rfood() and food() comma detail	PHPPYPPP
Rfood() and food() stop chatter	OUPPMPPP
Rfood() and food() with food()	PNQPRPPP
Rfood() and food() with food(-	PJQPUPPP
Rfood() and food(-  food-)	PKUPQOOO
Rfood() and food1  food()	NQTPMPPP
Rfood() and food3  food()	OWMPMPPP
Rfood() and food3  unknown3	POLPVPPP
Rfood() and unknown2 ^ ^	UNOPOPPP
Rfood() and unknown3  chatter	UNQPMPPP
Rfood() and unknown3  food()	LNPPVPPP
Rfood() colon #01  food()	PPPPNUMP
Rfood() colon #01 ^ ^	MPPPOPUP
Rfood() colon #02 ^ ^	NPPPPNUP
Rfood() colon #exact  food()	PPPPPXIP
Rfood() colon detail  food()	UNPPNPPP
Rfood() colon food() and detail()	PPMPTPPP
Rfood() colon food(-  food-)	PMVPNPPP
Rfood() comma #exact  chatter	OPPPPKUQ
Rfood() comma #exact ^ ^	OPPPPNOU
Rfood() comma #unit  food()	OONPOXLO
Rfood() comma #unit ^ ^	OPPPPNPT
Rfood() comma #w0  food()	UPPPOPMO
Rfood() comma a  chatter	VPPPOMOP
Rfood() comma a  food()	IPOPOXPP
Rfood() comma chatter  food2	TPOPNPPP
Rfood() comma chatter comma detail	KPPPUPPP
Rfood() comma chatter(-  food-)	PRPPPPPP
Rfood() comma detail  chatter	POLPVPPP
Rfood() comma detail  detail	SPKPSPPP
Rfood() comma detail  food()	RPVOJPPP
Rfood() comma detail  food(-	TOMPPPPP
Rfood() comma detail and detail	NPUPMPPP
Rfood() comma detail and food2	OOIPYPPP
Rfood() comma detail colon detail	PPVPJPPP
Rfood() comma detail comma #unit	NNVPNPPP
Rfood() comma detail comma chatter	QPUPJPPP
Rfood() comma detail comma detail	OPWPJPPP
Rfood() comma detail with chatter	OPVPKPPP
Rfood() comma detail(-  food-)	RLTPPPPP
Rfood() comma food()  #exact	PWLPLPPP
Rfood() comma food()  #w1	POSPOPPP
Rfood() comma food()  chatter	SJWPMPPP
Rfood() comma food()  detail	RJUPOPPP
Rfood() comma food()  measure	QNMPSPPP
Rfood() comma food()  unknown2	WMNPNPPP
Rfood() comma food() and detail	PKQPUPPP
Rfood() comma food() and food()	PMOPWPPP
Rfood() comma food() comma #exact	PKRPSPPP
Rfood() comma food() comma chatter	OMYPKPPP
Rfood() comma food() comma detail	PHRPWPPP
Rfood() comma food() comma food(-	OXLPNPPP
Rfood() comma food() with chatter	RNSPNPPP
Rfood() comma food() with food()	PISPTPPP
Rfood() comma food() with measure	PXHPPPPP
Rfood() comma food(-  food-)	ONUPOPPP
Rfood() comma food1  chatter	UOOPNPPP
Rfood() comma food2  chatter	QOTPLPPP
Rfood() comma food2 with food()	UPLPPPPP
Rfood() comma food3  food()	YNNPKPPP
Rfood() comma food3  food3	NNNPXPPP
Rfood() comma measure  food()	ONNOM\\NN
Rfood() comma measure  food(-	NOMPNXPO
Rfood() comma measure ^ ^	OORPTNOP
Rfood() comma measure(-  food-)	OOUPNOPP
Rfood() comma unknown1  food()	MPOPUPPP
Rfood() comma unknown2  chatter	WONONOOO
Rfood() comma unknown2  detail	JPVPPPPP
Rfood() comma unknown2 ^ ^	NPSPPPPP
Rfood() comma unknown3  food()	ULPPPPPP
Rfood() comma unknown3 comma food(-	NTOPPPPP
Rfood() line #02 stop food()	TPPPPMOP
Rfood() line food() line food()	OOTPOPPP
Rfood() line measure  food()	NOOPPVOP
Rfood() stop #w2  chatter	MPPPPNVP
Rfood() stop a  chatter	MPPPPUOP
Rfood() stop a  detail	VPPPPKPP
Rfood() stop detail ^ ^	UONRMPPP
Rfood() stop food() ^ ^	OUMPNPPP
Rfood() stop food(-  food-)	PWLPNPPP
Rfood() with #02  food()	MPOPOVOP
Rfood() with #exact  food()	OPPPPTNP
Rfood() with #unit ^ ^	UPPPPONO
Rfood() with a  chatter	QPPPTLPP
Rfood() with a  detail	UPPPOMPP
Rfood() with a  detail(-	TPPPPNPP
Rfood() with a  food()	MPPPSQPP
Rfood() with a  food3	NPPPMVPP
Rfood() with a  unknown2	SPPPPMPP
Rfood() with aunit  food()	JOPPOYPP
Rfood() with aunit  food(-	KPPPPVPP
Rfood() with chatter  food()	MNMPWPPP
Rfood() with chatter ^ ^	YOLPNPPP
Rfood() with chatter comma chatter	MPUPOPPP
Rfood() with chatter with food()	NPNPTPPP
Rfood() with detail  food()	OSTPLPPP
Rfood() with detail  food(-	PMUPOPPP
Rfood() with detail(-  food--	PULPPPPP
Rfood() with food()  #exact	OOSPOPPP
Rfood() with food()  #w1	PTMPPPPP
Rfood() with food()  chatter	SWLOLOPO
Rfood() with food()  detail(-	OMOPUPPP
Rfood() with food()  food()	OHXPRPPP
Rfood() with food()  food1	ULQPNPPP
Rfood() with food()  food2	TMRPMPPP
Rfood() with food()  measure	OVNPMPPP
Rfood() with food()  unknown2	XLLPOPPP
Rfood() with food()  unknown3	OOMPTPPP
Rfood() with food() and #unit	PUNPNPPP
Rfood() with food() and a	PUOPNPPP
Rfood() with food() and detail(-	PRKPSPPP
Rfood() with food() and food()	PSSPJPPP
Rfood() with food() and food(-	PTNPNPPP
Rfood() with food() and food2	WKNPPPPP
Rfood() with food() and food3	XJOPOPPP
Rfood() with food() and unknown3	RGWPOPPP
Rfood() with food() comma #exact	PMNPUPPP
Rfood() with food() comma #unit	SMRPNPPP
Rfood() with food() comma detail	OKMPZPPP
Rfood() with food() comma food()	OIYPPPPP
Rfood() with food() comma unknown1	PQKPTPPP
Rfood() with food() stop a	OSOPOPPP
Rfood() with food2 comma food()	OOUPNPPP
Rfood() with food2 with food()	OOOPSPPP
Rfood() with food3  chatter	WMMPOPPP
Rfood() with food3  food()	NLVPQPPP
Rfood() with measure  food()	LOSPOTOP
Rfood() with unknown2  food()	KOWPPPPP
Rfood() with unknown2 ^ ^	UOOPNPPP
Rfood() with unknown3  food()	LSRPOPPP
Rfood() with unknown3 and aunit	NUMPPPPP
Rfood() with unknown3 and food(-	OULPPPPP
Rfood(-  detail--  food-)	ONOPVOOP
Rfood(-  food-)  #exact	RMNPSPPP
Rfood(-  food-)  #unit	PKRPTPPP
Rfood(-  food-)  chatter	SJNOYOOO
Rfood(-  food-)  detail(-	PVSPGPPP
Rfood(-  food-)  food()	OVQOKOOO
Rfood(-  food-)  unknown1	PNMPVPPP
Rfood(-  food-) ^ ^	PTQONOOO
Rfood(-  food-) and food()	OUNPOPPP
Rfood(-  food-) and food(-	PMOPUPPP
Rfood(-  food-) comma food()	PPLPUPPP
Rfood(-  food-) with food()	TMQPOPPP
Rfood(-  food--  food-)	QNROROOO
Rfood(-  measure--  food-)	OOOOVOOO
Rfood(- and food-)  food(-	PLPPUPPP
Rfood(- and food-) comma food(-	PLPPTPPP
Rfood(- and food-) with aunit	PWPPIPPP
Rfood(- and food-) with food(-	PNPPSPPP
Rfood(- and food--  food-)	OONOWOOO
Rfood(- with food-)  #exact	PLQPTPPP
Rfood(- with food-) ^ ^	OLOPXPOP
Rfood(- with food-) and food()	PSSPJPPP
Rfood-)  #01  detail(-	OPPPOXJP
Rfood-)  #01  food(-	PPPPOWJP
Rfood-)  #01 ^ ^	MPPPPPTP
Rfood-)  #01size  food()	PPPPOTNP
Rfood-)  #02  detail(-	PPPPPXHP
Rfood-)  #02 colon #04	UPPPOPLP
Rfood-)  #03  chatter	UPPPOPLP
Rfood-)  #03  food()	NPPPNSRP
Rfood-)  #03  food3	UPPPPPLP
Rfood-)  #03 with unknown3	OPPPPPRP
Rfood-)  #04  chatter	NPOPUPOP
Rfood-)  #04  food()	MPUPNMSP
Rfood-)  #04  food2	UOOPOONP
Rfood-)  #04  unknown3	WPOPMPNP
Rfood-)  #05  unknown3	WPOPMOOO
Rfood-)  #05 ^ ^	KPPPVPOP
Rfood-)  #exact  chatter	NPPPOMSS
Rfood-)  #exact  chatter(-	PPPPSRLP
Rfood-)  #exact  measure(-	PPPPPQOP
Rfood-)  #unit  chatter	NPOPNMXO
Rfood-)  #unit  chatter(-	PPPPPUKP
Rfood-)  #unit  detail	PPUPPJRP
Rfood-)  #unit  food(-	PPPPPULP
Rfood-)  #w0  food()	QPRPOQNO
Rfood-)  chatter  chatter	STNPMPOP
Rfood-)  chatter  detail	\\OLPJPPP
Rfood-)  chatter  food()	IVVPKPPP
Rfood-)  chatter  food3	PQRPMPPP
Rfood-)  chatter  unknown1	TPPPNPPP
Rfood-)  chatter  unknown3	UOOPMPPP
Rfood-)  chatter with food(-	UPPPLPPP
Rfood-)  chatter(-  food-)	SQTPHPOP
Rfood-)  detail  #exact	NNXPLPPP
Rfood-)  detail  #unit	UNPPMPPP
Rfood-)  detail  #w1	XOKPNPPP
Rfood-)  detail  chatter	UNSPJPPP
Rfood-)  detail  detail	PNRPPPPP
Rfood-)  detail  food()	L^NOJPPP
Rfood-)  detail with food()	YNOPKPPP
Rfood-)  detail(-  food-)	PTSPKPOP
Rfood-)  energy  food()	PPPPTOMP
Rfood-)  food()  #01	P[MPHPPP
Rfood-)  food()  #02	OTQPLPPP
Rfood-)  food()  chatter(-	PTSPJPPP
Rfood-)  food()  detail	ONUPMPPP
Rfood-)  food()  detail(-	PXMPLPPP
Rfood-)  food()  food()	NTVPIPPP
Rfood-)  food()  food(-	OYOPJPPP
Rfood-)  food()  food1	SLPPRPPP
Rfood-)  food()  food2	PMUPNPPP
Rfood-)  food()  food3	PVTPGPPP
Rfood-)  food()  measure	RSNPMPPP
Rfood-)  food()  unknown3	OTSPKPPP
Rfood-)  food() ^ ^	NSTOMPPP
Rfood-)  food() and #unit	PPKPUPPP
Rfood-)  food() and food()	PQWPIPPP
Rfood-)  food() colon food()	PNNPTPPP
Rfood-)  food() comma food()	PMWPMPPP
Rfood-)  food() comma food(-	POXPJPPP
Rfood-)  food() line measure	PPLPTPPP
Rfood-)  food() with detail	POMPTPPP
Rfood-)  food() with detail(-	PKRPSPPP
Rfood-)  food() with food()	RKOPTPPP
Rfood-)  food() with food2	TLOPRPPP
Rfood-)  food() with measure	TORPKPPP
Rfood-)  food(-  detail--	PVPPJPPP
Rfood-)  food(-  food-)	PUTPHPOP
Rfood-)  food1  chatter	YPPPHPPP
Rfood-)  food1  food()	MTRPNPPP
Rfood-)  food1 with food()	WPOPKPPP
Rfood-)  food2  food()	NRVPKPPP
Rfood-)  food2  unknown1	UPOPLPPP
Rfood-)  food2 ^ ^	MPVPNPPP
Rfood-)  food3  chatter	XNRPIPPP
Rfood-)  food3  detail	WQKPMPPP
Rfood-)  food3  food()	PXOPJPPP
Rfood-)  food3  food(-	OOWPLPPP
Rfood-)  food3  food3	OMYPLPPP
Rfood-)  food3  unknown3	WQMPKPPP
Rfood-)  measure  #01	PPPPNLVP
Rfood-)  measure  #unit	PTPPLORP
Rfood-)  measure  detail	PPMPPMVP
Rfood-)  measure  food()	QQNPN[HP
Rfood-)  measure  measure	OPOPMNYO
Rfood-)  measure ^ ^	LPTPNPSO
Rfood-)  measure and a	OPRPUOLP
Rfood-)  measure and food()	PPPPNPSP
Rfood-)  measure with aunit	OPMPVPNP
Rfood-)  seller  #unit	LPPPTPPP
Rfood-)  unknown1  chatter	WPOPLPPP
Rfood-)  unknown1  detail	JPPPVPPP
Rfood-)  unknown1  food()	WOTPGPPP
Rfood-)  unknown2  food()	OVPPLPPP
Rfood-)  unknown2  food2	VPOPKPPP
Rfood-)  unknown2 ^ ^	WPOPKPPP
Rfood-)  unknown3  food()	OWQPLPPP
Rfood-)  unknown3  food2	WNNPMPPP
Rfood-)  unknown3  food3	TORPLPPP
Rfood-)  unknown3  measure	IRSPRPPP
Rfood-)  unknown3  unknown3	VMQPLPPP
Rfood-)  unknown3 ^ ^	SQRPLPOP
Rfood-) and a  chatter	SPPPPKSP
Rfood-) and a  food(-	KPPPOVPP
Rfood-) and chatter  #w0	ULPPOPPP
Rfood-) and chatter(-  food-)	OLQPUOPP
Rfood-) and detail  food()	LQSPQPPP
Rfood-) and detail  food(-	NWPPKPPP
Rfood-) and detail(-  food-)	PTMPQPPP
Rfood-) and detail(-  food--	PVNPLPPP
Rfood-) and food()  chatter	QVQPIPPP
Rfood-) and food()  food()	PMPPTPPP
Rfood-) and food()  food(-	PJPPVPPP
Rfood-) and food() ^ ^	NWSPIPOP
Rfood-) and food() with a	PKPPUPPP
Rfood-) colon #exact  detail	PPPPPKVP
Rfood-) colon #exact  food()	PPPPPXHP
Rfood-) colon #unit  food()	PPOPPUMP
Rfood-) colon #unit ^ ^	OPPPPLWO
Rfood-) colon detail  food()	QOWPKPPP
Rfood-) colon food()  chatter	VPKPOPPP
Rfood-) colon food() comma food()	MRUPMPPP
Rfood-) colon food(-  food-)	PKTPRPPP
Rfood-) colon food2  food()	MOVPNPPP
Rfood-) comma #exact  food()	PPPPPXIP
Rfood-) comma #exact  food(-	PPPPPWKP
Rfood-) comma #exact  unknown3	PPPPPVKP
Rfood-) comma #exact ^ ^	OPPPPOXJ
Rfood-) comma #unit  food()	OPPPPWKO
Rfood-) comma #unit comma chatter	OOPPPOTO
Rfood-) comma #w0  food()	RPOPOTMO
Rfood-) comma #w0 ^ ^	PPPPPPTL
Rfood-) comma #w1 with food(-	UPPPPMNP
Rfood-) comma #w2 ^ ^	OPPPPNTP
Rfood-) comma a  chatter	LPPPPMWP
Rfood-) comma chatter  chatter	VOOPMPPP
Rfood-) comma chatter  detail	MPUPNPPP
Rfood-) comma chatter  food()	WOPPKPPP
Rfood-) comma chatter  food2	MPNPVPPP
Rfood-) comma chatter with food()	LPPPUPPP
Rfood-) comma chatter with food2	KPPPUPPP
Rfood-) comma detail  chatter	NPXPJPPP
Rfood-) comma detail  food()	OTSPKPPP
Rfood-) comma detail  food2	NPTPNPPP
Rfood-) comma detail colon detail	OOJPWPPP
Rfood-) comma detail comma chatter	PPVOKPPP
Rfood-) comma detail with food()	NOMPWPPP
Rfood-) comma detail(-  food--	PWKPNPPP
Rfood-) comma food()  #exact	P^HPLPPP
Rfood-) comma food()  #w1	OLUPOPPP
Rfood-) comma food()  chatter	VJSPNPPP
Rfood-) comma food()  detail	OHYPPPPP
Rfood-) comma food()  detail(-	PLUPPPPP
Rfood-) comma food()  food()	OKVPQPPP
Rfood-) comma food()  unknown2	PLUPPPPP
Rfood-) comma food() comma #exact	OXMPLPPP
Rfood-) comma food() comma detail	PKSPRPPP
Rfood-) comma food() comma detail(-	PYJPNPPP
Rfood-) comma food() comma food()	OUMPOPPP
Rfood-) comma food() comma food(-	P[IPMPPP
Rfood-) comma food() comma measure	PUKPPPPP
Rfood-) comma food() comma unknown3	PVKPOPPP
Rfood-) comma food() with food()	PKVPOPPP
Rfood-) comma food() with food(-	PLTPPPPP
Rfood-) comma food() with food3	PLVPMPPP
Rfood-) comma food(-  detail--	PVMPMPPP
Rfood-) comma food(-  food--	PVNPMPPP
Rfood-) comma food2 ^ ^	PPUPKPPP
Rfood-) comma measure  chatter	QPRPKOTP
Rfood-) comma measure  food()	WONPNPNO
Rfood-) comma measure(-  food-)	PTNPOPPP
Rfood-) comma unknown1  food2	KPPPVPPP
Rfood-) comma unknown2  detail	LPUPPPPP
Rfood-) comma unknown2 with food()	UPLPOPPP
Rfood-) comma unknown3 ^ ^	LYLPOPPP
Rfood-) comma unknown3 comma detail(-	NTOPPPPP
Rfood-) comma unknown3 comma food(-	MWOPNPPP
Rfood-) line food() line food(-	PXJPOPPP
Rfood-) stop a  chatter	SPPPPJSP
Rfood-) stop detail  chatter	TPOPNPPP
Rfood-) stop food() ^ ^	PVNPMPPP
Rfood-) stop food() and food()	PKVPPPPP
Rfood-) stop food() stop food(-	PWLPNPPP
Rfood-) stop unknown2 ^ ^	LOVPOPPP
Rfood-) stop unknown3 ^ ^	KWOPPPPP
Rfood-) with #02  food()	NPOPPTOP
Rfood-) with #02  unknown3	RPPPPNPP
Rfood-) with #exact  food()	PPPPPUMP
Rfood-) with #w0  food()	OPNPPUOP
Rfood-) with #w2  food()	PPNPPTPP
Rfood-) with a  food(-	QPPPMSPP
Rfood-) with aunit  food()	NPPPPTPP
Rfood-) with chatter  food()	LORPSPPP
Rfood-) with chatter(-  food-)	RTNONPPP
Rfood-) with detail  food()	MPWOOOPO
Rfood-) with detail  food(-	RPLPRPPP
Rfood-) with detail  unknown2	VPMPMPPP
Rfood-) with detail ^ ^	OVNPNPPP
Rfood-) with detail()  food()	OVLPPPPP
Rfood-) with detail(-  food-)	OKWOQOPP
Rfood-) with food()  chatter(-	PVLPOPPP
Rfood-) with food()  detail	PMPPSPPP
Rfood-) with food()  food()	NQSPOPPP
Rfood-) with food()  food2	QSLPPPPP
Rfood-) with food() and #unit	PJVPPPPP
Rfood-) with food() and aunit	PVKPOPPP
Rfood-) with food() and food2	PLVPNPPP
Rfood-) with food() and unknown3	SQLPPPPP
Rfood-) with food() comma #exact	POKPVPPP
Rfood-) with food() comma #w0	PVNPMPPP
Rfood-) with food() comma chatter	OUPPLPPP
Rfood-) with food() comma food()	OKTPTOPP
Rfood-) with food() comma food(-	PMTPOPPP
Rfood-) with food() with a	PWOPKPPP
Rfood-) with food() with food()	POUPMPPP
Rfood-) with food() with food(-	PWLPNPPP
Rfood-) with food() with measure	PTNPNPPP
Rfood-) with food(-  food-)	PSRONOOO
Rfood-) with food1  food()	NOUPOPPP
Rfood-) with food2  food()	NTSPLPPP
Rfood-) with food2 ^ ^	XLPPNPPP
Rfood-) with food2 and food()	PPUPKPPP
Rfood-) with food3 ^ ^	UPMPOPPP
Rfood-) with food3 and food()	OKVPPPPP
Rfood-) with food3 comma food(-	NOVPOPPP
Rfood-) with measure  food()	POSPOQOP
Rfood-) with unknown2 ^ ^	VNOPMPPP
Rfood-) with unknown3  chatter	UOLPPPPP
Rfood-) with unknown3  food()	NLWPPPPP
Rfood-) with unknown3 comma chatter	VNNPPPPP
Rfood--  food-)  #exact	PMKPYPPP
Rfood--  food-)  food()	PPSPMPPP
Rfood--  food-- and food-)	PUPPLPPP
Rfood-- with detail--  food-)	PRSPLPPP
Rfood-- with food-)  #exact	PKLPZPPP
Rfood-- with food-) and a	PXNPJPPP
Rfood-- with food-) and detail(-	PTOPMPPP
Rfood-- with food-) and food()	PWPPIPPP
Rfood-- with food-) and food(-	PUOPLPPP
Rfood-- with food-) comma detail(-	PPKPVPPP
Rfood-- with food-) comma food(-	PNLPWPPP
Rfood-- with food-) line food(-	PMNPUPPP
Rfood1  detail  food()	TKNPTPPP
Rfood1  detail  food(-	NPNPTPPP
Rfood1  detail(-  food-)	SMMPTPPP
Rfood1  food(-  food-)	NORPQPPP
Rfood1  food2  food()	MOOPUPPP
Rfood1  unknown1  food()	MPPPTPPP
Rfood1  unknown2  food()	MPPPTPPP
Rfood1 and detail  food()	MOTPPPPP
Rfood2  #w1  energy	OPPPTNOP
Rfood2  chatter  chatter	XPOPJPPP
Rfood2  chatter ^ ^	KONPXPPP
Rfood2  chatter with food()	RPPPNPPP
Rfood2  detail  #exact	NOUPNPPP
Rfood2  detail  food()	OLSPSPPP
Rfood2  detail ^ ^	RPLROPPP
Rfood2  food()  food()	MPVPNPPP
Rfood2  food()  unknown1	SLLPTPPP
Rfood2  food() ^ ^	QJQOVPPP
Rfood2  food() comma food()	NPMPUPPP
Rfood2  measure ^ ^	UOOPMPPO
Rfood2  unknown2 ^ ^	KPOPWPPP
Rfood2 and food() ^ ^	PJTPSPPP
Rfood2 and food(-  food-)	PJPPVPPP
Rfood2 colon food3 ^ ^	OPVPLPPP
Rfood2 comma #02  food()	RPPPPKRP
Rfood2 comma #unit ^ ^	PPPPPPVK
Rfood2 comma detail comma detail	PPUPKPPP
Rfood2 comma food() ^ ^	PKOPVPPP
Rfood2 with chatter  food()	LPUPOPPP
Rfood2 with food()  chatter	OULPOPPP
Rfood2 with food() ^ ^	OJVPRPPP
Rfood2 with food2 ^ ^	NOOPTPPP
Rfood3  #01 ^ ^	QPPPTPLP
Rfood3  #02  unknown3	KPTPNSOP
Rfood3  #w2  food()	PNPPVMOP
Rfood3  chatter  chatter	XPPPIPPP
Rfood3  detail  #exact	NOUPNPPP
Rfood3  food()  chatter	PLRPRPPP
Rfood3  food()  detail	PTPPLPPP
Rfood3  food()  food(-	PKNPWPPP
Rfood3  food()  unknown3	PVMPMPPP
Rfood3  food() stop a	WIPPPPPP
Rfood3  food() with food()	SLLPUPPP
Rfood3  food(-  food-)	QJQPUPPP
Rfood3  food3  chatter	LOOPWPPP
Rfood3  food3 ^ ^	TMJPVPPP
Rfood3  food3 line food(-	PPMPSPPP
Rfood3  measure ^ ^	OPNPTPOO
Rfood3  unknown3  food()	NNPPTPPP
Rfood3  unknown3  food(-	NOPPSPPP
Rfood3 and food()  food()	PJPPVPPP
Rfood3 colon detail  food()	OPUPMPPP
Rfood3 colon food3 ^ ^	OPLPUPPP
Rfood3 comma detail ^ ^	OPMPTPPP
Rfood3 with food() comma food()	PMVPNPPP
Rmeasure  #02 with unknown3	NPPPUONP
Rmeasure  #03  food(-	PPPPUMNP
Rmeasure  chatter  food()	JRPPUPPP
Rmeasure  chatter with food()	RSPPLPPP
Rmeasure  detail  food()	OUNPOPPP
Rmeasure  detail ^ ^	NQSSKPPP
Rmeasure  detail with food()	NPUPNPPP
Rmeasure  food()  food()	OPTPMPPP
Rmeasure  food()  food2	PTPPLPPP
Rmeasure  food()  unknown2	TMPPPPPP
Rmeasure  food() ^ ^	SMOQRPPP
Rmeasure  food() comma food()	OOUPNPPP
Rmeasure  food() with food()	LUNPQPPP
Rmeasure  food(-  food-)	NSOPQPPP
Rmeasure  food(-  food--	PMLPXPPP
Rmeasure  food2 comma detail	TMPPOPPP
Rmeasure  measure  detail(-	POPPOVMP
Rmeasure  measure  food()	PSPPSONO
Rmeasure  measure ^ ^	NOOPMOQW
Rmeasure  measure()  food()	OOPPPTOP
Rmeasure  measure() ^ ^	OOOPMOQV
Rmeasure  unknown3 ^ ^	OOMPUPPP
Rmeasure()  food(-  food-)	PNVPLPPP
Rmilk()  food() ^ ^	PJPPVPPP
Rmilk-)  food(-  food-)	PMOPTPPP
Rseller  #unit  chatter	PPPPUPKP
Rseller  #w0  food()	PPPPTLQP
Rseller  chatter  chatter	JOPPWPPP
Rseller  chatter  food()	OPPPRPPP
Rseller  chatter(-  food-)	PLPPUPPP
Rseller  detail  food()	OLMPYPPP
Rseller  detail  food(-	NOMPVPPP
Rseller  detail(-  food-)	PJOPXPPP
Rseller  detail(-  food--	PLPPUPPP
Rseller  food()  food()	MMRPTPPP
Rseller  food(-  food-)	PHQPXPPP
Rseller  food(-  food--	PKNPWPPP
Rseller  measure  food()	NNOPXOOP
Rseller  measure  food(-	PPPPUNMP
Rseller  unknown1  food()	MPPPSPPP
Rseller()  food(-  food-)	PMNPUPPP
Rseller()  unknown1  #02	LPPPTPPP
Runknown1  #01  food(-	OPPPUMOP
Runknown1  #w1 ^ ^	UPPPPOLP
Runknown1  a  food()	TPPPPLPP
Runknown1  aunit  detail	NPPPPTNP
Runknown1  aunit  food2	SPPPPMPP
Runknown1  chatter  detail	LPPRSPPP
Runknown1  chatter  unknown1	KPPRSPPP
Runknown1  chatter ^ ^	MOOXMPPP
Runknown1  detail ^ ^	ORMQQPPP
Runknown1  detail(-  food-)	PLI[PPPP
Runknown1  food()  chatter	XMOLPPPP
Runknown1  food()  unknown1	PPMSRPPP
Runknown1  food() ^ ^	PKKZQPPP
Runknown1  food() comma chatter	YOMMPPPP
Runknown1  food() comma food()	NPNUOPPP
Runknown1  food() with chatter	VNPLPPPP
Runknown1  food(-  food-)	RKJZOPPP
Runknown1  food2 ^ ^	MOOWOPPP
Runknown1  food3 ^ ^	IONZOPPP
Runknown1  measure  food()	UPPPPNOP
Runknown1  unknown3  food3	MPPTPPPP
Runknown1  unknown3 ^ ^	JPPWPPPP
Runknown1 with food() ^ ^	WKNPPPPP
Runknown2  #02 ^ ^	UPPPPPKP
Runknown2  #03 ^ ^	SPPPPPMP
Runknown2  a  food()	VPPPPKPP
Runknown2  a  unknown2	MPPPPSPP
Runknown2  chatter  food()	JSPPSPPP
Runknown2  chatter ^ ^	JPPTSPPP
Runknown2  detail  detail(-	VJPPPPPP
Runknown2  detail ^ ^	PPJNXPPP
Runknown2  energy ^ ^	UPPPPPJQ
Runknown2  food()  chatter	UJNTPPPP
Runknown2  food()  food()	IVQPPPPP
Runknown2  food() ^ ^	PMIXRPPP
Runknown2  food() and chatter	XIPPPPPP
Runknown2  food() comma chatter	POLTQPPP
Runknown2  food() comma unknown1	SMPPPPPP
Runknown2  food() with unknown2	ULPOPPPP
Runknown2  measure  food(-	MOPPOUPP
Runknown2  unknown2 ^ ^	MOOPUPPP
Runknown2 and food() ^ ^	UMOPPPPP
Runknown2 comma food(-  food-)	PTMPPPPP
Runknown2 with a  food(-	LPPPPTPP
Runknown2 with detail  food()	PLUPOPPP
Runknown2 with food() and food()	OJXPPPPP
Runknown2 with food(-  food-)	PKVPPPPP
Runknown3  #05  unknown3	KPPPLVPR
Runknown3  #exact  food()	NPPPOSOP
Runknown3  #w0 ^ ^	XPPPPPIO
Runknown3  a  food(-	KPPPPUPP
Runknown3  chatter with food()	TPPPMPPP
Runknown3  detail  food()	MOQPTPPP
Runknown3  detail(-  food-)	MOTPQPPP
Runknown3  food()  #unit	OQMPSPPP
Runknown3  food()  chatter	VLNPPPPP
Runknown3  food()  detail	PNMPUPPP
Runknown3  food()  food()	RRRPKPPP
Runknown3  food()  food(-	NSPPPPPP
Runknown3  food()  unknown3	RJNRTPPP
Runknown3  food() ^ ^	LNPRTPPP
Runknown3  food() colon food()	LTPPPPPP
Runknown3  food() with food()	KNWORPPP
Runknown3  food2 and food()	PPVPJPPP
Runknown3  food3  food()	PMPPSPPP
Runknown3  food3 ^ ^	TNMPRPPP
Runknown3  measure  chatter	WPPPNNMP
Runknown3  measure ^ ^	LPQPSPPP
Runknown3  unknown1  food(-	JPSPSPPP
Runknown3  unknown3  chatter	WOPPKPPP
Runknown3  unknown3  food2	NMOPVPPP
Runknown3 and a  food()	LPPPPTPP
Runknown3 comma food() comma food(-	PUNPNPPP
Runknown3 with a  food()	MPPPOUPP
Runknown3 with detail(-  food-)	PTLPPPPP
Runknown3 with food() ^ ^	RTLPOPPP
Runknown3 with food() and food()	PKVPPPPP
Runknown3 with unknown3 ^ ^	WMLPPPPP
S#0.002  food(-  food-)	PLPPUPPP
S#01  chatter  #03	NPPPVNNP
S#01  food()  #02	OPPPOUMP
S#01  food()  #02size	PPPPPULP
S#01  food()  #exact	SPPPNTMN
S#01  food()  food()	OUPPLPPP
S#01  food()  food(-	PYMPJPPP
S#01  food() comma detail	UNPPMPPP
S#01 stop food()  #02	SPPPPPNP
S#01size  food() comma detail	PPTPMPPP
S#02  chatter  #02	WPPPPJOP
S#02  chatter  chatter	JPPPVPPP
S#02  chatter  food()	KUNPSPPP
S#02  detail  food()	PHRPVPPP
S#02  food()  #02	RPPPOVIP
S#02  food()  #unit	PPPPPVKP
S#02  food()  #w0	PPPPRSLP
S#02  food()  chatter	YPOPIPPP
S#02  food()  detail	UQQPIPPP
S#02  food()  food()	NSRPNPPP
S#02  food()  food(-	PWOPJPPP
S#02  food()  measure	TOPPLSOP
S#02  food()  unknown1	XPPPJPPP
S#02  food() comma #exact	OPPPPLVP
S#02  food() comma detail	UPOPMPPP
S#02  food() comma food()	ONVPNPPP
S#02  food() with food(-	PSOPOPPP
S#02  food() with unknown3	NSPPPPPP
S#02  food2  food(-	PMOPTPPP
S#02  food2 with food2	OPOPSPPP
S#02  seller  detail	NNNPWPPP
S#02  seller  food()	PNOPSPPP
S#02  unknown2 with unknown2	MPPPTPPP
S#02  unknown2 with unknown3	NTNPPPPP
S#02size  food() comma chatter	KPUPPPPP
S#02size  food() comma detail	PPTPMPPP
S#03  chatter  #03	TPPPPMOP
S#03  chatter  food()	LTPPPPPP
S#03  food()  chatter	SPPPNPPP
S#03  food()  detail(-	PUPPLPPP
S#03  food()  measure	OOOPQUMP
S#03  food() comma detail	NOUPMPPP
S#03 comma a  unknown3	KVPPPPPP
S#04  chatter  chatter	LPPPTPPP
S#04  unknown1  food()	OQPPPPPP
S#05  food()  #05	JPPPNPXP
S#05  unknown3  #05	OPPPLWPO
S#exact  #0/04  detail	POMPSPPP
S#exact  chatter  detail	LPTPPPPP
S#exact  detail  #exact	UPPPPNMP
S#exact  detail  chatter	TQOPLPPP
S#exact  detail  detail	ITPPTPPP
S#exact  detail  food()	O[MPIPPP
S#exact  detail  food(-	OPOPSPPP
S#exact  detail comma food()	QYFPPPPP
S#exact  detail comma food(-	PULPOPPP
S#exact  detail(-  food-)	PYPPHPPP
S#exact  food()  #02	OPPPNPTP
S#exact  food()  #exact	PPPPOUNO
S#exact  food()  chatter	XONPKPPP
S#exact  food()  detail	WLQONPPP
S#exact  food()  detail(-	PSTPIPPP
S#exact  food()  food()	PTTPIPPP
S#exact  food()  food(-	PWPPIPPP
S#exact  food()  food1	WOPPKPPP
S#exact  food()  measure	NSRPQLPP
S#exact  food()  unknown1	YPPPHPPP
S#exact  food()  unknown2	VONPNPPP
S#exact  food()  unknown3	UNSPKPPP
S#exact  food() and food()	OJSPTPPP
S#exact  food() and food(-	PHPPYPPP
S#exact  food() comma detail	OO\\PGPPP
S#exact  food() comma detail()	PPUPLPPP
S#exact  food() comma food()	PRTPKPPP
S#exact  food() comma food(-	PRPPNPPP
S#exact  food() comma food2	PPUPLPPP
S#exact  food() comma food3	PPVPKPPP
S#exact  food() comma measure	NOTPMTOP
S#exact  food() with chatter	MPWPMPPP
S#exact  food() with detail	OLXPNPPP
S#exact  food() with detail(-	POVPLPPP
S#exact  food() with food()	OOTPOPPP
S#exact  food() with food(-	PJVPRPPP
S#exact  food() with food2	POTPNPPP
S#exact  food(-  unknown--	NOOPUPOP
S#exact  food(- and food-)	PKPPWPPP
S#exact  food(- with food--	ONOPUPPP
S#exact  food1  detail	SLMPSPPP
S#exact  food2  chatter	MPOPTPPP
S#exact  food3  food()	OQTSJPPP
S#exact  measure  chatter	HXPPPPPP
S#exact  measure  food()	NSLPSPPP
S#exact  measure  measure	SWPPPIMP
S#exact  unknown1  chatter	JPOWPPPP
S#exact  unknown1  food()	LONXOPPP
S#exact  unknown2  food()	KSNUPPPP
S#exact  unknown3  unknown3	NNOPUPPP
S#exact comma food()  food()	PJPPVPPP
S#exact line food()  food()	PKPPVPPP
S#unit  #unit  food()	PQOPPPPP
S#unit  chatter  unknown3	KTPPRPPP
S#unit  detail  detail	MQJPYPPP
S#unit  detail  detail(-	PMMPWPPP
S#unit  food()  #02	NPPPRTMP
S#unit  food()  detail	NOXPLPPP
S#unit  food()  detail(-	PVLPNPPP
S#unit  food()  food()	PVNPLPPP
S#unit  food()  food(-	PUNPMPPP
S#unit  food()  food1	WPPPJPPP
S#unit  food()  food2	NONPUPPP
S#unit  food()  measure	UPPPQOLP
S#unit  food()  unknown3	WNNPMPPP
S#unit  food() and food()	PXMPMPPP
S#unit  food() colon food()	PLWPMPPP
S#unit  food() comma chatter	MPUPOPPP
S#unit  food() comma detail	NPYPIPPP
S#unit  food() comma food()	TKTPNPPP
S#unit  food() comma food3	OPUPMPPP
S#unit  food() line food()	PKUPPPPP
S#unit  food() with detail(-	PXIPOPPP
S#unit  food() with food()	QUOPMPPP
S#unit  food2  food()	POLPUPPP
S#unit  food3  food()	NRNPSPPP
S#unit  seller  detail	PONPSPPP
S#unit  seller  food3	NNOPVPPP
S#unit  unknown1  food()	MPOVNPPP
S#unit  unknown3  food()	LPMPXPPP
S#w0  detail  a	WPPPPIPP
S#w0  food()  #w0	WPNPPIRP
S#w0  food()  food()	PQSPMPPP
S#w0  food()  measure	PPSPORLP
S#w0  food() comma measure	OPNPOTPP
S#w0  food() with food3	UMNPPPPP
S#w1  chatter  #w1	TPPPPPMP
S#w1  detail  food()	NQPPQPPP
S#w1  food()  #w1	QPPPPLSP
S#w1  food()  food()	PONPTPPP
S#w2  chatter  food()	VNLOQPPP
S#w2  food()  measure	MPOPRNTP
S#w2  food() with food()	OUPPMPPP
S#w3  chatter  #w3	UPPPPLOP
S#w3  unknown3  measure	LPPPPPTP
S^  #0/00  unknown3	VJPPPPPP
S^  #01  chatter	JTPPRPPP
S^  #01  detail	KUPPPPPP
S^  #02  chatter	HXPPPPPP
S^  #02  detail	JWPPPPPP
S^  #02  detail()	MSPPPPPP
S^  #02  food()	TNOPPPPP
S^  #02  unknown2	KUPPPPPP
S^  #03  chatter	KSPPSPPP
S^  #03  unknown3	LRPPSPPP
S^  #04  chatter	SMPPPPPP
S^  #exact  #02	LOPPPUPP
S^  #exact  chatter	GZPPPPPP
S^  #exact  detail	EaLPOPPP
S^  #exact  detail()	KVPPPPPP
S^  #exact  food()	J\\KPPPPP
S^  #exact  food1	JVPPPPPP
S^  #exact  food2	JXOPOPPP
S^  #exact  unknown2	GYPPPPPP
S^  #exact  unknown3	KWOPPPPP
S^  #unit  detail	FYOPQPPP
S^  #unit  food()	KTNPTPPP
S^  #unit  food2	KWPPPPPP
S^  #unit  measure	PTPPPMPP
S^  #unit  unknown2	HXPPPPPP
S^  #unit  unknown3	IWPPPPPP
S^  #w0  unknown3	LTPPOPPP
S^  #w2  food()	TLOPQPPP
S^  #w2  unknown3	LTPPQPPP
S^  #w3  chatter	KUPPPPPP
S^  a  unknown3	ULPPPPPP
S^  aunit  #02	OVPPPLPP
S^  aunit  detail	LUPPPPPP
S^  aunit  food2	JVPPPPPP
S^  aunit  unknown2	HXPPPPPP
S^  aunit with food()	OHXPPPPP
S^  chatter  #02	TOPPQMNP
S^  chatter  #exact	XPPPPHPP
S^  chatter  #w0	MPPPPXOM
S^  chatter  aunit	MQPPPSOP
S^  chatter  chatter	MOPPUPPP
S^  chatter  chatter(-	WIPPPPPP
S^  chatter  detail(-	RJOPUPPP
S^  chatter  energy	KOPPPOOY
S^  chatter  food(-	MRQPQPPP
S^  chatter  food2	QLOPTPPP
S^  chatter  food3	OKOPWPPP
S^  chatter  measure	QOPPWOKP
S^  chatter  unknown3	NMPPVPPP
S^  chatter colon food()	LXNPPPPP
S^  chatter with food()	VNNPOPPP
S^  chatter()  food()	MMOPWPPP
S^  chatter()  food(-	PLOPUPPP
S^  detail  a	VPPPPJPP
S^  detail  aunit	UPPPPKPP
S^  detail  chatter	KPPPUPPP
S^  detail  detail	NLPPVPPP
S^  detail  detail(-	PIPPXPPP
S^  detail  food()	LNOPWPPP
S^  detail  food(-	NKOPWPPP
S^  detail  food3	LOOPVPPP
S^  food()  #0/00	QOPPOLUP
S^  food()  #0/001	UOPPLPOP
S^  food()  #01	QPPPNF[P
S^  food()  #01size	PPPPOMUP
S^  food()  #02	PPPPQGYP
S^  food()  #03	RPPPMMVP
S^  food()  #04	RPPPLOTP
S^  food()  #05	RPPPMPQP
S^  food()  #exact	TOPPPHVO
S^  food()  #unit	SOPPNJVO
S^  food()  #w0	POXPOHQR
S^  food()  #w1	LPOPNSTP
S^  food()  #w2	MNRPLPVP
S^  food()  aunit	OPPPNLWP
S^  food()  chatter	UPRPJPPP
S^  food()  detail	QNUQLPPP
S^  food()  detail(-	PLRPSPPP
S^  food()  energy	NOOPLO]J
S^  food()  food()	RPTPKPPP
S^  food()  food(-	PGQPYPPP
S^  food()  food2	SRMPNPPP
S^  food()  food3	NMPPVPOP
S^  food()  measure	OPPPNLXO
S^  food()  measure()	ROOPTONP
S^  food()  unknown1	RPNPQPPP
S^  food()  unknown2	SPPPOPPP
S^  food()  unknown3	RMTRKPPP
S^  food() and aunit	LPPPOVOP
S^  food() and detail(-	PLOPVPPP
S^  food() and food2	OKNPYPPP
S^  food() and unknown2	VPPPKPPP
S^  food() and unknown3	LQOPTPPP
S^  food() colon #01	MPOPNRTP
S^  food() colon #02	LPOPOPVP
S^  food() colon detail	VNPPLPPP
S^  food() colon detail(-	PLUPOPPP
S^  food() colon food()	OL[PKPPP
S^  food() colon food(-	PMVPMPPP
S^  food() comma #unit	OPPPOPRP
S^  food() comma chatter	WPNPLPPP
S^  food() comma detail	OObP@PPP
S^  food() comma food()	PWQPHPPP
S^  food() comma food(-	PTQPKPPP
S^  food() comma food1	YONPKPPP
S^  food() comma food2	NQYPIPPP
S^  food() comma food3	WQIPPPPP
S^  food() comma unknown3	OWLPNPPP
S^  food() stop food()	OWNPMPPP
S^  food() with #exact	PPPPPTNP
S^  food() with aunit	NOPPOUPP
S^  food() with chatter	UOQPLPPP
S^  food() with food(-	PRSPKPPP
S^  food() with unknown3	JWRPNPPP
S^  food(-  food--	QNUPLPPP
S^  food1  unknown2	LPPPTPPP
S^  food1 with a	SPPPPMPP
S^  food2  food()	THQPTPPP
S^  food2  food(-	SIOPUPPP
S^  food2  food3	PKNPWPPP
S^  food2 comma detail	PPUPLPPP
S^  food3  #02	PPPPWKNP
S^  food3  #unit	OPPPONUP
S^  food3  food()	TENPYPPP
S^  food3  food(-	PKNPXPPP
S^  food3  food2	OOOPSPPP
S^  food3  unknown3	NOPPSPPP
S^  food3 comma detail	PPVPJPPP
S^  food3 stop food()	ULOPPPPP
S^  measure  #03	PPPPUMNP
S^  measure  chatter	LOPPUPPP
S^  measure  measure	SLPPOVMP
S^  measure  measure()	OOPPPSOP
S^  seller  #02	NPPPTPNP
S^  seller  #w0	PPPPTOMP
S^  seller  chatter	JOPPWPPP
S^  seller  chatter(-	OKPPVPPP
S^  seller  detail	NNMPXPPP
S^  seller  detail(-	PIOPXPPP
S^  seller  food()	MINP]PPP
S^  seller  food(-	PFNP]PPP
S^  seller  food1	LOPPUPPP
S^  seller  food2	NONPUPPP
S^  seller  measure	KNOP]QKP
S^  seller  measure(-	PMOPTPPP
S^  seller  unknown1	JPPPWPPP
S^  seller  unknown2	JPPPVPPP
S^  seller  unknown3	KNPPWPPP
S^  seller()  unknown1	LPPPTPPP
S^  unknown1  #exact	UPPPPKPP
S^  unknown1  a	WPPPPIPP
S^  unknown1  aunit	SPPPPMPP
S^  unknown1  food()	VMPMPPPP
S^  unknown1  food2	SNOLUPPP
S^  unknown2  #02	XPPPPIPP
S^  unknown2  detail	VJPPPPPP
S^  unknown2  energy	SPPPPPPN
S^  unknown2  food()	YGPPQPPP
S^  unknown2  food(-	VJPPPPPP
S^  unknown2 and unknown2	MPPPTPPP
S^  unknown3  #exact	OPPPMLYP
S^  unknown3  chatter	JPPPVPPP
S^  unknown3  detail	SJJPZPPP
S^  unknown3  detail(-	OLPPUPPP
S^  unknown3  food()	PMPPSPPP
S^  unknown3  food(-	RJMPWPPP
S^  unknown3  food2	TNSPKPPP
S^  unknown3 colon food3	PPTPLPPP
S^  unknown3 comma detail(-	PWNPLPPP
S^  unknown3 comma food()	PUPPLPPP
S^  unknown3 comma food(-	PUNPNPPP
S^ ^ ^  #0/000	TNPPPOPP
S^ ^ ^  #exact	PNPPPSOP
S^ ^ ^  detail	PTOPOOPP
S^ ^ ^  food()	RUNOONOO
S^ ^ ^  food3	PUOPONPP
S^ ^ ^  seller	QUPPOMPO
S^ ^ ^ with a	UPPPPLPP
S^ with detail  food()	UKPPOPPP
S^ with food()  chatter	IPRPUPPP
Sa  chatter  measure	FOOPOWUP
Sa  chatter  measure()	JPOPOVRP
Sa  detail  #w2	OVPPPKPP
Sa  detail  measure	KOPPQUPP
Sa  detail comma detail	TOPPMPPP
Sa  food()  food()	NJOPYPPP
Sa  food()  measure()	NPPPPSPP
Sa  food() and food()	PTNPNPPP
Sa  food() comma chatter	YPMPJPPP
Sa  food() comma detail	UPNPMPPP
Sa  food() comma food()	OMVPOPPP
Sa  food() comma measure	SPNPMOUO
Sa  food() with food()	SRRPJPPP
Sa  food() with food2	XPLPMPPP
Sa  food(-  food-)	TNOPQOOP
Sa  food2  chatter	JPPPVPPP
Sa  food2  measure	LOPPURNP
Sa  food3  detail	KPNPWPPP
Sa  unknown1  food()	VOPKPPPP
Sa  unknown1  measure	RTPPPKPP
Sa  unknown2  food(-	MUPPOPPP
Sa  unknown2  measure	LPPPOTRP
Sa  unknown3  food2	LPOPVPPP
Sasize  food()  detail	TPMPOPPP
Sasize  food() comma detail	VPKPOPPP
Saunit  chatter  detail	UMPPOPPP
Saunit  detail  detail	MSPPPPPP
Saunit  detail  detail(-	OUOPNPPP
Saunit  detail  food()	LUPPQPPP
Saunit  food()  chatter	SPPPOPPP
Saunit  food()  food()	OJLP[PPP
Saunit  food()  food2	UOOPMPPP
Saunit  food()  unknown2	WPOPJPPP
Saunit  food() and chatter	UNPPOPPP
Saunit  food() and food(-	PUOPLPPP
Saunit  food() comma food()	PLWPNPPP
Saunit  food() with food()	UWJPKPPP
Saunit  food() with food(-	OUPPMPPP
Saunit  food(-  food-)	ONNOXOOO
Saunit  food(- with food-)	SPUPHPPP
Saunit  unknown2  detail	UMNPPPPP
Saunit  unknown2  food()	NVNNPPPP
Saunit  unknown2 comma detail	TLPPPPPP
Saunit with food() and food()	PKUPPPPP
Schatter  #02  detail	TITPOPPP
Schatter  #02  food()	MJYPPPPP
Schatter  #02  food3	PJWPPPPP
Schatter  #02 colon #01	PPPPTMPP
Schatter  #03  food()	NQRPPPPP
Schatter  #03 and a	MPPPPSPP
Schatter  #exact  chatter	XIPPPPPP
Schatter  #exact  detail	UMPPOOPP
Schatter  #exact  detail()	TNOPOOPP
Schatter  #exact  unknown2	ROPPPPPP
Schatter  #exact  unknown3	UKPPPPPP
Schatter  #unit  a	UPPPPKPP
Schatter  #unit  detail	TMOPPPPP
Schatter  #unit  food()	MOTPPPPP
Schatter  #unit  food2	TLPPPPPP
Schatter  #unit  unknown2	YIPPPPPP
Schatter  #w0  food()	YKMPOPPP
Schatter  #w2  chatter	VKPPPPPP
Schatter  #w2  unknown2	TLPPPPPP
Schatter  a  chatter(-	VJPPPPPP
Schatter  a  detail	PNSPPPPP
Schatter  a  food()	\\IMOOPPP
Schatter  a  food(-	TJTPOPPP
Schatter  a  food1	TMPPPPPP
Schatter  a  food2	VKPPPPPP
Schatter  a  unknown2	WHOPSPPP
Schatter  aunit  chatter	WKPPOPPP
Schatter  aunit  detail	TNOPPPPP
Schatter  aunit  food()	YJOPOPPP
Schatter  aunit  food1	TLPPPPPP
Schatter  aunit  food2	ZHPPOPPP
Schatter  aunit  unknown3	ZFPPPPPP
Schatter  aunit and #w2	SOPPPKSP
Schatter  chatter  #01	LPPPPOVP
Schatter  chatter  #02	OPPPTPNP
Schatter  chatter  #exact	JOPPPZNO
Schatter  chatter  #w1	KPPPQOVP
Schatter  chatter  asize	KOPPPTRP
Schatter  chatter  aunit	UOPPPKQR
Schatter  chatter  chatter	TOPOPOOO
Schatter  chatter  detail	WOPOKPPP
Schatter  chatter  detail()	TOOPOPPP
Schatter  chatter  detail(-	LUQPPOPP
Schatter  chatter  food()	VQPNNOOO
Schatter  chatter  food2	TRNONPOP
Schatter  chatter  measure	YROPPOIO
Schatter  chatter  measure()	TOPPSLOP
Schatter  chatter  seller	ULPPPPPP
Schatter  chatter comma #01	LPPPPPVP
Schatter  chatter comma measure	MPOPPPUO
Schatter  chatter with a	KPPPOVPP
Schatter  chatter with chatter	UPMPOPPP
Schatter  chatter with detail(-	SSKPPPPP
Schatter  chatter with food()	RUKPOPPP
Schatter  chatter with food2	UOLPPPPP
Schatter  chatter with unknown3	VOLPPPPP
Schatter  detail  #w1	MPPPPPSP
Schatter  food()  #01	PPPPPUKP
Schatter  food()  #02	MPPPNQUP
Schatter  food()  #unit	PPPPPLTP
Schatter  food()  a	UPPPPKPP
Schatter  food()  detail(-	PVPPJPPP
Schatter  food()  food(-	PUPPKPPP
Schatter  food()  food2	SQMPPPPP
Schatter  food()  food3	RRPPMPPP
Schatter  food()  measure	QPRPROMO
Schatter  food()  unknown1	UPPPMPPP
Schatter  food()  unknown3	OSSPKPPP
Schatter  food() and detail(-	PWPPJPPP
Schatter  food() and food()	VTQQFOPP
Schatter  food() comma chatter	VPMPNPPP
Schatter  food(-  food-)	XKMPSOPP
Schatter  food(- and food-)	VPOPLPPP
Schatter  food1  food()	VLNOQPPP
Schatter  food1 with food()	QSLPPPPP
Schatter  food2  food(-	QMSPOPPP
Schatter  food2 comma #02	SPPPPJSP
Schatter  food2 comma detail	NPLOWPPP
Schatter  food2 with food()	PSKPRPPP
Schatter  measure  chatter	VPPPKPPP
Schatter  measure  food()	QPTOMPPP
Schatter  seller  #w0	NPPPPLVQ
Schatter  seller  food()	LOUPPPPP
Schatter  unknown1  chatter	VOOMOPPP
Schatter  unknown1  food()	\\LOJOPPP
Schatter  unknown1  food(-	UMPMPPPP
Schatter  unknown1  food2	WPPLNPPP
Schatter  unknown1 with food()	TQLPPPPP
Schatter  unknown2  food()	ZIKOTPPP
Schatter  unknown2  measure	UPPPQPKO
Schatter  unknown2 and a	KPPPPUPP
Schatter  unknown2 and food()	TNOPPPPP
Schatter  unknown3  food()	UQMNOPPP
Schatter  unknown3  food(-	TPMPOPPP
Schatter  unknown3  unknown3	VOOPNPPP
Schatter and chatter  a	LPPPPTPP
Schatter and chatter  measure	JSPPPTPP
Schatter and detail  a	JPPPPTRP
Schatter colon food() comma food()	TRKPPPPP
Schatter comma #exact  food()	UIRPPPPP
Schatter comma chatter  #w1	VPPPPPJP
Schatter comma chatter  a	HPPPPXPP
Schatter comma detail and unknown1	MPPPSPPP
Schatter stop chatter  #w1	TPPPPLPP
Schatter stop chatter  a	MPPPPSPP
Schatter stop chatter  food(-	JVPPPPPP
Schatter stop food()  chatter	UPOPLPPP
Schatter with a  detail	MPSPPPPP
Schatter with a  food()	QNQPPPPP
Schatter with aunit  food()	SNOPPPPP
Schatter with chatter  food()	LTOORPPP
Schatter with detail  #05	LOPPPPPU
Schatter with detail  food()	ROJPVPPP
Schatter with food()  detail	MOVPOPPP
Schatter with food()  food2	MONPWPPP
Schatter with food() and detail	UONPOPPP
Schatter with food() and food()	RLWPLPPP
Schatter with food(-  food-)	OOMPUPPP
Schatter with food2  food()	PPIPWPPP
Schatter with measure  food()	UKPPPPPP
Schatter()  food()  #unit	PPPPPKUP
Schatter(-  food-)  #02	LPPPOSPR
Schatter(-  food-)  food()	NLXPNPPP
Schatter(-  food-)  food(-	PNTPOPPP
Schatter(-  food-)  unknown1	UPOPMPPP
Schatter(-  food-) and food()	OSRPMPPP
Schatter(-  food-) comma detail	OPLPUPPP
Schatter(-  food-) with detail(-	PMRPQPPP
Schatter(-  food-) with food()	OKWPPPPP
Schatter--  food-)  chatter	UPPPLPPP
Schatter--  food-)  detail(-	POUPLPPP
Schatter--  food-)  food()	NUUPHPPP
Schatter--  food-)  food2	VPNPLPPP
Schatter--  food-) comma detail(-	PTMPPPPP
Schatter--  food-) with detail(-	PJXPNPPP
Sdetail  #exact  food()	QYGPPPPP
Sdetail  #unit  food()	SLPPPPPP
Sdetail  a  chatter(-	PUMPOPPP
Sdetail  a  food()	L_GPNPPP
Sdetail  a  food(-	OTNPNPPP
Sdetail  chatter  a	YPPPPGPP
Sdetail  chatter  aunit	LPPPPTPP
Sdetail  chatter  detail	IOYPOPPP
Sdetail  chatter  detail(-	PNVPMPPP
Sdetail  chatter  food()	KNYOOPPP
Sdetail  chatter  food2	HSUPPPPP
Sdetail  chatter  unknown2	JPVPPPPP
Sdetail  chatter  unknown3	JOSPTPPP
Sdetail  chatter comma #exact	PPPPPLUO
Sdetail  chatter comma detail	NQMPTPPP
Sdetail  detail  food(-	TKPPRPPP
Sdetail  detail comma detail	PPKPVPPP
Sdetail  food()  #03	OPPPPMUP
Sdetail  food()  #exact	PPPPPNSP
Sdetail  food()  detail	URLQLPPP
Sdetail  food()  detail(-	PMPPSPPP
Sdetail  food()  food()	PUSPJPPP
Sdetail  food()  food(-	PYQPGPPP
Sdetail  food()  unknown3	VQOPKPPP
Sdetail  food() and chatter	UOLPPPPP
Sdetail  food() and food()	PWNPKPPP
Sdetail  food() and food2	RUMPLPPP
Sdetail  food() colon food3	PPWPJPPP
Sdetail  food() comma detail	OOKPXPPP
Sdetail  food() comma food()	OLMPYPPP
Sdetail  food() comma food3	ORMPSPPP
Sdetail  food() comma measure	POMPWOQM
Sdetail  food() comma unknown1	VPPPLPPP
Sdetail  food() with food()	NNTPQPPP
Sdetail  food() with food2	SNNPQPPP
Sdetail  food() with unknown3	WMNPOPPP
Sdetail  food(-  food-)	OVOPMPPP
Sdetail  food(- and food-)	PVPPJPPP
Sdetail  food2  detail	SPOSKPPP
Sdetail  food2 comma food1	LPSPRPPP
Sdetail  food3 comma detail	OPKPWPPP
Sdetail  food3 with food()	PMUPNPPP
Sdetail  measure  chatter	TPOPMPPP
Sdetail  unknown1  detail	SONRNPPP
Sdetail  unknown2 with a	MPPPPSPP
Sdetail  unknown3  food()	NPMPUPPP
Sdetail colon detail stop food()	PLPPTPPP
Sdetail comma chatter  detail	MOOOVPPP
Sdetail comma detail with food()	PNLPVPPP
Sdetail comma unknown1  chatter	LPPSQPPP
Sdetail comma unknown1  detail	OPPTMPPP
Sdetail line #exact  food()	PVLPOPPP
Sdetail with #exact  measure	PKVPPPPP
Sdetail with #unit  food(-	PROPOPPP
Sdetail with detail  food()	SRLOPPPP
Sdetail with food() and food()	OIVPSPPP
Sdetail with food() comma food()	PLOPUPPP
Sdetail with food(-  food-)	PPUPLPPP
Sdetail with food2  food()	PPKPUPPP
Sdetail with unknown2  food()	UMMOQPPP
Sdetail()  food() comma detail	RPGPWPPP
Sdetail()  food() comma food(-	PNOPSPPP
Sdetail()  food2  food()	PMLPVPPP
Sdetail()  measure  food()	NSPPPPPP
Sdetail(-  food-)  #03	VPPPNRKP
Sdetail(-  food-)  #04	UPOPMPOP
Sdetail(-  food-)  #05	UPOPNPOO
Sdetail(-  food-)  #w0	PPNPPVMN
Sdetail(-  food-)  chatter	ZTNPFPPP
Sdetail(-  food-)  detail	RSVOGPOP
Sdetail(-  food-)  detail(-	PSNPOPPP
Sdetail(-  food-)  food()	OWPOLPOO
Sdetail(-  food-)  food3	UKQPOPPP
Sdetail(-  food-)  unknown1	SOTPJPPP
Sdetail(-  food-)  unknown2	TSOPKPPP
Sdetail(-  food-) and chatter(-	PKQPVPPP
Sdetail(-  food-) and detail(-	PNPPSPPP
Sdetail(-  food-) and food()	PLUPPPPP
Sdetail(-  food-) and food(-	PJPPWPPP
Sdetail(-  food-) colon food3	QOKPUPPP
Sdetail(-  food-) comma #exact	PPPPPVKO
Sdetail(-  food-) comma #unit	OPPPPRKT
Sdetail(-  food-) comma chatter(-	PKSPRPPP
Sdetail(-  food-) comma detail	POOOSPPP
Sdetail(-  food-) comma detail()	PNMPVPPP
Sdetail(-  food-) comma food3	MNLPYPPP
Sdetail(-  food-) comma unknown3	OROPOPPP
Sdetail(-  food-) stop food()	OXMPNPPP
Sdetail(-  food-) with a	UPPPOMPP
Sdetail(-  food-) with detail(-	PVJPQPPP
Sdetail(-  food-) with food()	QSLOROOO
Sdetail(-  food-) with food(-	OVMPPOPP
Sdetail(-  food-) with unknown3	RKTPPPPP
Sdetail(-  food-- with food--	PMOPVPPP
Sdetail--  food-)  #exact	OPPPOOTP
Sdetail--  food-)  chatter	RSNPMPPP
Sdetail--  food-)  food()	PNVPMPPP
Sdetail--  food-)  measure	OPQPMLWP
Sdetail--  food-) comma detail(-	PVMPNPPP
Sdetail--  food-) with food()	POSPNPPP
Senergy  #exact  food()	WIPPPPPP
Senergy comma food()  energy	OPPPPPSN
Senergy line food()  energy	OPPPPPUL
Sfood()  #01  unknown3	SLNPSPPP
Sfood()  #02  detail	OMOPUPPP
Sfood()  #02  food()	TSLPNPPP
Sfood()  #02  food(-	PUMPOPPP
Sfood()  #02  unknown2	UMOPPPPP
Sfood()  #exact  detail	OORPQPPP
Sfood()  #exact  food()	OKYPOPPP
Sfood()  #exact  food2	NLXPNPPP
Sfood()  #exact  food3	MOUPPPPP
Sfood()  #exact  measure	OSOPPKTP
Sfood()  #exact  unknown2	KOVPPPPP
Sfood()  #exact  unknown3	TISPPPPP
Sfood()  #exact comma detail	NUMPOPPP
Sfood()  #exact comma food()	PIXPPPPP
Sfood()  #exact with chatter	JPWPPPPP
Sfood()  #unit  detail(-	PRPPOPPP
Sfood()  #unit  food2	LVQPNPPP
Sfood()  #unit  food3	VMOPOPPP
Sfood()  #unit line #unit	OPPPPMUO
Sfood()  #unit with food()	PXHPPPPP
Sfood()  #w1  unknown3	TLOPRPPP
Sfood()  #w2  unknown3	SLNPSPPP
Sfood()  a  chatter	LPPPTPPP
Sfood()  chatter  #0/00	PPPPPOMU
Sfood()  chatter  #02	LPPPPQTP
Sfood()  chatter  #exact	OPPPPRSM
Sfood()  chatter  #w3	OOPPPOUP
Sfood()  chatter  a	RPPPPQNP
Sfood()  chatter  aunit	WPPPPKNQ
Sfood()  chatter  chatter	TROOLPPP
Sfood()  chatter  food()	RKUNQPPP
Sfood()  chatter  measure	QOOPOPSP
Sfood()  chatter  seller	ROPPPPPP
Sfood()  chatter  unknown3	YLLORPOP
Sfood()  chatter with a	TPPPOLPP
Sfood()  chatter with detail(-	OMSPRPPP
Sfood()  chatter with food()	LJ]OOPPP
Sfood()  chatter with food2	POVPMPPP
Sfood()  chatter with food3	LLZPOPPP
Sfood()  chatter with unknown3	KOVPPPPP
Sfood()  detail  #unit	OPPPPNUO
Sfood()  detail  #w0	NPVPPMOP
Sfood()  detail  detail	QQRSIPPP
Sfood()  detail  food()	TKIOYPPP
Sfood()  detail  food(-	PMPPTPPP
Sfood()  detail  measure	PPRPMPUM
Sfood()  detail  unknown3	TOMPQPPP
Sfood()  detail comma detail(-	PMOPUPPP
Sfood()  detail with detail	OMUPOPPP
Sfood()  detail with detail(-	PLUPOPPP
Sfood()  detail with food()	NRUPLPPP
Sfood()  detail with food(-	PKVPOPPP
Sfood()  detail with unknown2	KPUPPPPP
Sfood()  detail with unknown3	IOYPPPPP
Sfood()  detail()  food2	OPMPTPPP
Sfood()  detail() and detail	OPLPVPPP
Sfood()  energy comma food()	NTNPPPPP
Sfood()  food()  #01	PPPPPXIP
Sfood()  food()  #05	UPOPOPNP
Sfood()  food()  #unit	OPPPPUKR
Sfood()  food()  #w0	NPMPNWRO
Sfood()  food()  chatter	UQNPMPPP
Sfood()  food()  chatter(-	RTOPKPPP
Sfood()  food()  detail()	NRWPIPPP
Sfood()  food()  detail(-	PTRPKPPP
Sfood()  food()  food()	NWYODPOP
Sfood()  food()  food(-	PURPKPPP
Sfood()  food()  food2	RQWPGPPP
Sfood()  food()  food3	NSVPKPPP
Sfood()  food()  measure	OPNPQTKS
Sfood()  food()  unknown1	UPOPMPPP
Sfood()  food()  unknown3	PRUPKPOP
Sfood()  food() and a	KPPPPUPP
Sfood()  food() and chatter	MPSPPPPP
Sfood()  food() and detail	MQVPMPPP
Sfood()  food() and food()	PMOPUPPP
Sfood()  food() and food3	OOMPUPPP
Sfood()  food() colon food()	PVKPPPPP
Sfood()  food() comma #w0	PPPPPNVL
Sfood()  food() comma chatter	UPKPRPPP
Sfood()  food() comma detail	OOLPWPPP
Sfood()  food() comma detail(-	PLOPVPPP
Sfood()  food() comma food()	OQJPVPPP
Sfood()  food() comma measure	NOVPOPQM
Sfood()  food() stop #w0	PPPPPOMU
Sfood()  food() with a	KPPPOVPP
Sfood()  food() with detail	SLTPOPPP
Sfood()  food() with food()	PKUPQPPP
Sfood()  food() with unknown3	[LKPOPPP
Sfood()  food(-  food-)	PWSOHPOO
Sfood()  food(- with food-)	PSRPKPPP
Sfood()  food1  detail	PPUPLPPP
Sfood()  food1  food()	QNNPTPPP
Sfood()  food1 and detail	NNTPPPPP
Sfood()  food2  detail	PPSPMPPP
Sfood()  food2  food()	OQUPKPPP
Sfood()  food2 colon food3	OPSPMPPP
Sfood()  food2 comma detail	OPYPHPPP
Sfood()  food2 with a	KPPPPVPP
Sfood()  food2 with food()	ONPPSPPP
Sfood()  food3  chatter	WPPPJPPP
Sfood()  food3  food()	PSZPDPPP
Sfood()  food3  food(-	PWRPGPPP
Sfood()  measure  #w1	WPPPPMLP
Sfood()  measure  chatter	VOOPLPPP
Sfood()  measure  detail	QQPSLPPP
Sfood()  measure  food()	QSOPMPPP
Sfood()  measure  food2	NPVPLPPP
Sfood()  measure  measure()	OOOPNNSS
Sfood()  measure  unknown3	LOMPXPPP
Sfood()  measure comma food()	OWLPNPPP
Sfood()  measure()  food()	QSRPJPPP
Sfood()  unknown1  #01	QPPPVMLP
Sfood()  unknown1  detail	KPPUPPPP
Sfood()  unknown1  detail(-	POLVPPPP
Sfood()  unknown1  food()	MMJ]PPPP
Sfood()  unknown1  food(-	ONMVPPPP
Sfood()  unknown1  food2	IPPWPPPP
Sfood()  unknown1  unknown3	KPPVOPPP
Sfood()  unknown1 with food()	MNVPPPPP
Sfood()  unknown2  food()	QLMXOPPP
Sfood()  unknown2 with food(-	PLUPPPPP
Sfood()  unknown3  #02	NPPPPOTP
Sfood()  unknown3  detail	OQQRMPPP
Sfood()  unknown3  food()	NQTQLPPP
Sfood()  unknown3  measure	MPOPXPLP
Sfood()  unknown3  unknown3	RUSPGPPP
Sfood() and #02  food()	OLUPPPPP
Sfood() and #exact  food()	PFZPPPPP
Sfood() and #exact  food(-	PHYPPPPP
Sfood() and #unit  food()	PLUPOPPP
Sfood() and #w1  food()	OWJPPPPP
Sfood() and #w2  food2	WKPPOPPP
Sfood() and a  chatter(-	PVKPPPPP
Sfood() and a  food()	JTTPOPPP
Sfood() and a  food(-	PSOPOPPP
Sfood() and a  unknown2	KUPPPPPP
Sfood() and a  unknown3	MUNPPPPP
Sfood() and aunit  food()	NNTPPPPP
Sfood() and chatter  food()	G]MOQPPP
Sfood() and chatter  food(-	NWLPOPPP
Sfood() and chatter with food()	OKWPPPPP
Sfood() and detail  food(-	PPMPSPPP
Sfood() and detail with food()	OOTPNPPP
Sfood() and detail() stop food()	PKPPVPPP
Sfood() and detail() stop food(-	PMPPTPPP
Sfood() and detail() stop unknown1	LPPPTPPP
Sfood() and food()  #exact	PPPPPPJV
Sfood() and food()  detail	VNHPUPPP
Sfood() and food()  detail(-	PKOPVPPP
Sfood() and food()  energy	PPPPOPGZ
Sfood() and food()  food()	SBCPhPPP
Sfood() and food()  food(-	PHOPYPPP
Sfood() and food()  food1	TPOPMPPP
Sfood() and food()  food2	POLPUPPP
Sfood() and food()  food3	MNJP[PPP
Sfood() and food()  measure	PPNPSPMS
Sfood() and food()  unknown2	UPOPMPPP
Sfood() and food()  unknown3	LNMRWPPP
Sfood() and food() comma #exact	PPPPPPJV
Sfood() and food() comma chatter	WPLPOPPP
Sfood() and food() comma detail	MPHP[PPP
Sfood() and food() comma food()	RSHPRPPP
Sfood() and food() comma food(-	PVJPPPPP
Sfood() and food() comma measure	TPPPOMOR
Sfood() and food() with food()	PKNPXPPP
Sfood() and food() with food(-	PFMP^PPP
Sfood() and food(-  food-)	ONKPZPPP
Sfood() and food(- and food-)	OOKPXPPP
Sfood() and food2  food()	NNMOWPPP
Sfood() and food2 comma detail	PPMPSPPP
Sfood() colon #exact  food(-	PNRPPPPP
Sfood() colon #unit  food()	PKUPPPPP
Sfood() colon chatter  #exact	LPPPPOUP
Sfood() colon detail  food()	MMYPNPPP
Sfood() colon food()  chatter	LPPPUPPP
Sfood() colon food()  food()	OOOPSPPP
Sfood() comma #0/00  food()	PNRPPPPP
Sfood() comma #02  food()	TJSPPPPP
Sfood() comma #02  food(-	PKUPPPPP
Sfood() comma #exact  detail(-	PSNPPPPP
Sfood() comma a  food()	PMTPPPPP
Sfood() comma chatter  #w0	OPOPPOMV
Sfood() comma chatter  #w2	VPPPPNNO
Sfood() comma chatter  #w3	JPPPPPVP
Sfood() comma chatter  chatter	KPPPWPPP
Sfood() comma chatter  detail	OOMOUPPP
Sfood() comma chatter  food()	MOQRQPPP
Sfood() comma chatter  food(-	KUSPOPPP
Sfood() comma chatter with food()	NOMPWPPP
Sfood() comma detail  chatter	OPPPRPPP
Sfood() comma detail  detail()	PPNPRPPP
Sfood() comma detail  food()	PPMOTPPP
Sfood() comma detail and detail	POJPVPPP
Sfood() comma detail comma detail	NOUPOPPP
Sfood() comma detail comma measure	OOQPUOMO
Sfood() comma food()  chatter	KPOPWPPP
Sfood() comma food()  food()	PQ?P\`PPP
Sfood() comma food()  food2	OPKPWPPP
Sfood() comma food()  unknown3	OPKPWPPP
Sfood() comma food() and a	UPPPPLPP
Sfood() comma food() and chatter	JTSPOPPP
Sfood() comma food() and food()	NKWOSPOP
Sfood() comma food() colon food()	PPIPXPPP
Sfood() comma food() comma food()	PJSOVOOO
Sfood() comma food() comma food(-	PIUPRPPP
Sfood() comma food() comma unknown3	NLXPPPPP
Sfood() comma food() with food()	ONLPWPPP
Sfood() comma food(-  food-)	OOLPXPPP
Sfood() comma food2 comma food()	PLOPUPPP
Sfood() comma food3  chatter	SPPPNPPP
Sfood() comma food3  food()	JPWOPPPP
Sfood() comma food3  food3	NOMPWPPP
Sfood() comma measure  measure	OPPPOPNU
Sfood() comma unknown1  chatter	TPPKRPPP
Sfood() comma unknown1  food()	LPOQTPPP
Sfood() comma unknown2  detail	NPMPVPPP
Sfood() line food() line food()	OLVPOPPP
Sfood() stop #02  food()	PSNPPPPP
Sfood() stop a  detail	MVMPOPPP
Sfood() stop detail  a	LPPPPTPP
Sfood() stop detail  aunit	MPPPPOUP
Sfood() stop detail and detail	MPVPNPPP
Sfood() with #unit  detail	QJVPOPPP
Sfood() with #unit  detail(-	PNRPPPPP
Sfood() with #unit  food()	PUMPPPPP
Sfood() with #w1  detail	SNPPOPPP
Sfood() with a  detail	PMTPPPPP
Sfood() with a  detail(-	PLUPOPPP
Sfood() with a  food()	LOUPQPPP
Sfood() with a  food(-	OMSPRPPP
Sfood() with asize  food()	PKUPPPPP
Sfood() with chatter  food()	KXNOPPPP
Sfood() with chatter comma food()	VNLPPPPP
Sfood() with chatter with food()	TOLPPPPP
Sfood() with detail  food()	MWGOVPPP
Sfood() with detail  food(-	PRJPUPPP
Sfood() with food()  #exact	PPPPPPFZ
Sfood() with food()  #unit	PPPPPNNT
Sfood() with food()  chatter	SPOPOPPP
Sfood() with food()  energy	PPPPPPHX
Sfood() with food()  food()	OMSPSPPP
Sfood() with food()  food(-	PNNPUPPP
Sfood() with food()  measure	OOOPRQKU
Sfood() with food() and aunit	TOPPPMOP
Sfood() with food() and food()	OUROKPOP
Sfood() with food() and food2	UONPNPPP
Sfood() with food() comma detail	IRMPYPPP
Sfood() with food() comma food()	ONNPVPPP
Sfood() with food() with a	PPPPPQPP
Sfood() with food() with unknown3	JRUPPPPP
Sfood() with food(-  food-)	OOLPVPPP
Sfood() with food2  food()	ONMPVPPP
Sfood() with food2 and food()	PKPPUPPP
Sfood() with food3  food()	POMPUPPP
Sfood() with food3  food3	OPWPJPPP
Sfood() with measure  food()	PTGPVPPP
Sfood() with unknown2  food()	PPLPTPPP
Sfood() with unknown3  food()	POOPSPPP
Sfood(-  detail--  food-)	ONOPUPPP
Sfood(-  food-)  #0/00	OPOPMPUO
Sfood(-  food-)  #02	OPRPNNUP
Sfood(-  food-)  #02size	PPPPPMTP
Sfood(-  food-)  #03	TPPPMNSP
Sfood(-  food-)  #x2	PPPPOPSP
Sfood(-  food-)  #x3	PPPPPPSP
Sfood(-  food-)  chatter	XPROIPOO
Sfood(-  food-)  chatter()	OUOPNPOP
Sfood(-  food-)  chatter(-	TQSPIPPP
Sfood(-  food-)  detail	VPPPLPOO
Sfood(-  food-)  detail()	ORTPKPPP
Sfood(-  food-)  detail(-	PXMPLPPP
Sfood(-  food-)  food()	QSUOJPOP
Sfood(-  food-)  food(-	PSQPMPPP
Sfood(-  food-)  food1	UQOPKPOP
Sfood(-  food-)  food2	TOTPJPPP
Sfood(-  food-)  food3	TVSPDPPP
Sfood(-  food-)  measure	RPQPNOQO
Sfood(-  food-)  milk(-	PMOPUPOP
Sfood(-  food-)  unknown1	ZOOPIPOP
Sfood(-  food-)  unknown2	ZPPPHPOP
Sfood(-  food-)  unknown3	VRQOJPOP
Sfood(-  food-) and detail	PQSPMPPP
Sfood(-  food-) and detail(-	PVLPOPPP
Sfood(-  food-) and food()	QVMONPPP
Sfood(-  food-) and unknown1	UPPPNPPP
Sfood(-  food-) colon chatter	WPKPNPPP
Sfood(-  food-) colon detail	MOWPNPPP
Sfood(-  food-) colon detail(-	PMTPOPPP
Sfood(-  food-) colon food(-	PNQPRPPP
Sfood(-  food-) colon food3	PPUPLPPP
Sfood(-  food-) comma #exact	OPPPPTON
Sfood(-  food-) comma #w2	OOPPPNVO
Sfood(-  food-) comma detail	NPYOJPPP
Sfood(-  food-) comma food()	NUUOKOOO
Sfood(-  food-) comma food(-	OSSONOOO
Sfood(-  food-) comma food2	OOXPKPPP
Sfood(-  food-) comma unknown3	SRNPNPPP
Sfood(-  food-) line #02	TPPPPNOP
Sfood(-  food-) line detail	SKTPOPPP
Sfood(-  food-) line food()	PNUPNPPP
Sfood(-  food-) stop chatter	UOMPOPPP
Sfood(-  food-) stop detail	UPOPMPPP
Sfood(-  food-) with #unit	QPPPPSNP
Sfood(-  food-) with #w0	OOOPOVNO
Sfood(-  food-) with chatter(-	PUNPNPPP
Sfood(-  food-) with food1	PUNPOPPP
Sfood(-  food-) with food3	VLSONOOO
Sfood(-  food-) with measure	PONPOUNO
Sfood(-  food-) with unknown2	VQMPNPOP
Sfood(-  food-) with unknown3	TLSOOOPP
Sfood(-  food--  food--	PVQPJPPP
Sfood(-  measure-)  food()	PPUPKPPP
Sfood(- and food-)  #exact	PPPPPRKS
Sfood(- and food-)  chatter	RTPPKPPP
Sfood(- and food-)  detail	PRKPTPPP
Sfood(- and food-)  food()	PNOPTPPP
Sfood(- and food-)  food(-	PLPPUPPP
Sfood(- and food-) with detail(-	PXIPOPPP
Sfood(- and food-) with food(-	PLQPRPPP
Sfood(- with food-) with food()	PULPPPPP
Sfood-)  #01  food()	RXHPOPPP
Sfood-)  #01  food(-	PSMPPPPP
Sfood-)  #02  chatter	KUOPRPPP
Sfood-)  #02  detail	QULPOPPP
Sfood-)  #02  food()	RTMPMPPP
Sfood-)  #02  food(-	OWJPOPPP
Sfood-)  #02  food3	RHTPQPPP
Sfood-)  #02  unknown3	KSNPUPPP
Sfood-)  #02 colon food()	PLTPPPPP
Sfood-)  #02 with detail	OVLPPPPP
Sfood-)  #04  chatter	KPPPUPPP
Sfood-)  #04  food()	SMMPSPPP
Sfood-)  #exact  #exact	SPPPPQLP
Sfood-)  #exact  detail(-	PTOPOPPP
Sfood-)  #exact  food(-	P[HPOPPP
Sfood-)  #exact comma detail(-	PVMPOPPP
Sfood-)  #exact comma food()	OWKPOPPP
Sfood-)  #exact comma food(-	PUMPOPPP
Sfood-)  #exact line food()	OUNPPPPP
Sfood-)  #exact line food3	WMNPOPPP
Sfood-)  #unit  food()	OXLPNPPP
Sfood-)  #unit comma detail	UPNPNPPP
Sfood-)  #w0  food()	SLNPSPPP
Sfood-)  #w0  food(-	OSOPOPPP
Sfood-)  #x2  food()	OOSPOPPP
Sfood-)  asize  #w1	VPPPPPKP
Sfood-)  chatter  #0/00	PPPPPPRN
Sfood-)  chatter  #02	RPOPPUJP
Sfood-)  chatter  #04	KPPPPPVP
Sfood-)  chatter  #unit	NPPPPUKR
Sfood-)  chatter  #w0	RPNPPMRQ
Sfood-)  chatter  #w3	WPOPPPKP
Sfood-)  chatter  aunit	VPPPPMOO
Sfood-)  chatter  chatter	VOOONPPP
Sfood-)  chatter  food()	VMONRPPP
Sfood-)  chatter  food(-	RLPPRPPP
Sfood-)  chatter  food1	PPOPSPPP
Sfood-)  chatter  food3	VOLPPPPP
Sfood-)  chatter  seller	UOOOOPOP
Sfood-)  chatter  unknown3	ZOKOOPOP
Sfood-)  chatter with food()	LTROOPPP
Sfood-)  chatter with food(-	PMUPOPPP
Sfood-)  chatter with food2	LSSPOPPP
Sfood-)  detail  food()	POJOYPPP
Sfood-)  detail  measure	RPMPOOQR
Sfood-)  detail  unknown1	UPOPMPPP
Sfood-)  detail  unknown3	PPVPJPPP
Sfood-)  detail with food()	NI]PMPPP
Sfood-)  detail with food3	NNTPPPPP
Sfood-)  detail with measure	MPSPONTO
Sfood-)  detail(-  food-)	PONPTPPP
Sfood-)  food()  #01	PPPPPVKP
Sfood-)  food()  #02	PPPPOXJP
Sfood-)  food()  #w0	OPPPRUJP
Sfood-)  food()  detail	RUKPOPPP
Sfood-)  food()  detail()	PYOPIPPP
Sfood-)  food()  detail(-	P\\NPFPPP
Sfood-)  food()  food()	N\\ROFPOP
Sfood-)  food()  food(-	P]NPFPPP
Sfood-)  food()  food3	ORRPMPPP
Sfood-)  food()  measure(-	PUPPKPPP
Sfood-)  food()  unknown3	KZTPIPPP
Sfood-)  food() comma detail	OPKSTPPP
Sfood-)  food() comma food()	SNLPTPPP
Sfood-)  food() line food()	PUKPPPPP
Sfood-)  food() with food(-	PTLPPPPP
Sfood-)  food(-  food-)	PXKPNPPP
Sfood-)  food1  food()	ONTPOPPP
Sfood-)  food1  food(-	PPVPJPPP
Sfood-)  food1 with food()	OMUPOPPP
Sfood-)  food2  food()	QNQPPPPP
Sfood-)  food2 comma detail	OPNNVPPP
Sfood-)  food2 with food()	OJWPPPPP
Sfood-)  food3  chatter	LPOPTPPP
Sfood-)  food3  detail	QTPOLPPP
Sfood-)  food3  food3	PRIPVPPP
Sfood-)  measure  chatter	UPOPLPPP
Sfood-)  measure  detail	ONVONPPP
Sfood-)  measure  measure	MOOPOOYN
Sfood-)  measure comma detail	PPLPUPPP
Sfood-)  measure with food()	OMUPOPPP
Sfood-)  unknown1  detail(-	OONVPPPP
Sfood-)  unknown1  food()	JMJ^RPPP
Sfood-)  unknown1  food2	JPOWPPPP
Sfood-)  unknown1  food3	LPPUPPPP
Sfood-)  unknown1  unknown3	KPPUPPPP
Sfood-)  unknown2  food()	KPLXQPPP
Sfood-)  unknown2  food(-	OLUPPPPP
Sfood-)  unknown2 with food()	OLVPPPPP
Sfood-)  unknown2 with food3	NNVPPPPP
Sfood-)  unknown3  food()	QSRQHPPP
Sfood-)  unknown3  food3	SOJPTPPP
Sfood-)  unknown3  unknown3	JSTPOPPP
Sfood-) and #01  food()	OVKPPPPP
Sfood-) and #02  chatter	SNOPPPPP
Sfood-) and #exact  food2	TLPPPPPP
Sfood-) and #w0  food()	PULPOPPP
Sfood-) and aunit  food()	NTPPOPPP
Sfood-) and chatter  #w0	NPPPPOZJ
Sfood-) and chatter  detail()	PPMPSPPP
Sfood-) and chatter  food()	JVQOPPPP
Sfood-) and detail  food()	PPNPRPPP
Sfood-) and food()  chatter	VPOPJPPP
Sfood-) and food()  detail	WOKPOPPP
Sfood-) and food()  food()	PFNP]PPP
Sfood-) and food()  food(-	PHPPXPPP
Sfood-) and food() with a	QPPPWHPP
Sfood-) colon #01  food()	PMTPPPPP
Sfood-) colon #02  food()	RMSPOPPP
Sfood-) colon #03  food(-	PNRPPPPP
Sfood-) colon #unit  food()	PKUPPPPP
Sfood-) colon food()  food()	RNTPLPPP
Sfood-) comma #exact  food()	P^FPOPPP
Sfood-) comma #exact  food(-	PVLPOPPP
Sfood-) comma #w0  food()	OMUPPPPP
Sfood-) comma #w1  food()	PNRPPPPP
Sfood-) comma #w1  food(-	PLTPPPPP
Sfood-) comma chatter  #0/00	NPOPPPXL
Sfood-) comma chatter  #03	JPPPPPST
Sfood-) comma chatter  #unit	NPPPPOYK
Sfood-) comma chatter  #w0	QPOPPOUL
Sfood-) comma chatter  aunit	LPPPPNTR
Sfood-) comma chatter  detail	LRMOVPPP
Sfood-) comma chatter  measure	LPOPPPUP
Sfood-) comma chatter  measure()	VPPPMPOO
Sfood-) comma chatter with food()	POLPVPPP
Sfood-) comma chatter with food2	PPMPSPPP
Sfood-) comma detail  food()	OOLPVPPP
Sfood-) comma detail colon food(-	PPLPTPPP
Sfood-) comma detail comma detail	MOKPZPPP
Sfood-) comma detail comma food(-	PJOPVPPP
Sfood-) comma detail comma measure	OPOPWONO
Sfood-) comma detail comma unknown1	MPPPUPPP
Sfood-) comma detail with food()	PNJPXPPP
Sfood-) comma detail with measure(-	PNMPVPPP
Sfood-) comma food()  food()	PPMPTPPP
Sfood-) comma food() and food()	OSSPKPPP
Sfood-) comma food() with food3	NOTPPPPP
Sfood-) comma food(-  food-)	OMNPWPPP
Sfood-) comma food(- and food-)	PLPPUPPP
Sfood-) comma food(- with food-)	PMLPWPPP
Sfood-) comma unknown1  food()	QOPMRPPP
Sfood-) comma unknown2  chatter	OPPPRPPP
Sfood-) comma unknown2  detail	OPONTPPP
Sfood-) line #02  food()	PTLPPPPP
Sfood-) line #exact  food()	PULPPPPP
Sfood-) line #exact  food(-	PUMPOPPP
Sfood-) line chatter  food()	KWOOPPPP
Sfood-) line food(-  food-)	PNOPTPPP
Sfood-) stop #exact  food()	PVJPPPPP
Sfood-) stop #exact  food(-	PYHPOPPP
Sfood-) stop chatter  #w0	OPPPPMVO
Sfood-) stop detail  a	KPPPPVPP
Sfood-) with #01  food()	PGYPPPPP
Sfood-) with #03  food()	PKUPPPPP
Sfood-) with #exact  detail(-	PJVPPPPP
Sfood-) with #exact  food()	PKVPPPPP
Sfood-) with #exact  food(-	PJVPPPPP
Sfood-) with #unit  detail(-	PMTPPPPP
Sfood-) with #unit  food()	QLTPPPPP
Sfood-) with #unit  food(-	PJWPPPPP
Sfood-) with #w0  food()	PPRPOPPP
Sfood-) with a  food()	LPSPQPPP
Sfood-) with a  food(-	SSJPPPPP
Sfood-) with a  food3	KPUPPPPP
Sfood-) with aunit  detail	LYMPOPPP
Sfood-) with detail  detail(-	PSLPQPPP
Sfood-) with detail  food()	LVFOYPPP
Sfood-) with detail  food(-	NVLOQPPP
Sfood-) with detail  food2	LVOOPPPP
Sfood-) with food()  detail	SMRQMPPP
Sfood-) with food()  food()	PKTPRPPP
Sfood-) with food()  food2	QOMPSPPP
Sfood-) with food() and detail	URIPQPPP
Sfood-) with food() and food2	NQVPKPPP
Sfood-) with food() comma chatter	VPLPOPPP
Sfood-) with food() comma detail	NPJPYPPP
Sfood-) with food() comma food()	OQLPTPPP
Sfood-) with food(-  food-)	PRKPTPPP
Sfood-) with food(- and food-)	PPUPLPPP
Sfood-) with food2 with food()	PTKPRPPP
Sfood-) with food3  food()	QNLPUPPP
Sfood-) with measure  food()	PQKPUPPP
Sfood-) with unknown3  food()	PPLPUPPP
Sfood-) with unknown3 with food()	PTLPPPPP
Sfood-) with unknown3 with unknown3	UNMPPPPP
Sfood--  food-)  #02	NPOPPOUP
Sfood--  food-)  #03	LPPPNPVP
Sfood--  food-)  #04	NOTPQPNP
Sfood--  food-)  #w0	RPSPOJOR
Sfood--  food-)  chatter	WPSPFPPP
Sfood--  food-)  detail	ORWRGPPP
Sfood--  food-)  detail(-	PNXPJPPP
Sfood--  food-)  food()	POXPIPPP
Sfood--  food-)  food(-	QXQPGPPP
Sfood--  food-)  food1	PPRPNPPP
Sfood--  food-)  food2	VONPOPPP
Sfood--  food-)  food3	SOTPJPPP
Sfood--  food-)  measure	NPTPJPUO
Sfood--  food-)  seller	TOOPNPPP
Sfood--  food-)  unknown1	XOMPLPPP
Sfood--  food-)  unknown2	ZOOPIPPP
Sfood--  food-)  unknown3	SRQPJPPP
Sfood--  food-) and aunit	LPPPPUPP
Sfood--  food-) and detail	RTPPJPPP
Sfood--  food-) and food()	PVRPHPPP
Sfood--  food-) and food(-	PTOPMPPP
Sfood--  food-) comma #w1	WOPPPLOP
Sfood--  food-) comma chatter	UPLPPPPP
Sfood--  food-) comma food()	PUQPKPPP
Sfood--  food-) comma food(-	PTQPLPPP
Sfood--  food-) comma measure	QPOPOMUO
Sfood--  food-) comma unknown1	XPPPHPPP
Sfood--  food-) comma unknown3	LWNPOPPP
Sfood--  food-) line food()	STLPNPPP
Sfood--  food-) with chatter	UPMPOPPP
Sfood--  food-) with detail(-	PLXPMPPP
Sfood--  food-) with food()	QMTPNPPP
Sfood--  food-) with food1	NOVPNPPP
Sfood--  food-) with food2	NRTPMPPP
Sfood--  food-) with unknown3	TQLPOPPP
Sfood--  food--  food-)	RMVPKPPP
Sfood-- and food-- with food-)	PPWPJPPP
Sfood-- with food-) comma food(-	PRNPOPPP
Sfood1  chatter  detail()	KSRPPPPP
Sfood1  chatter  food()	SIVQMPPP
Sfood1  food() comma food()	PNNPUPPP
Sfood2  #exact  detail	OLUPPPPP
Sfood2  #exact  food()	QSLOPPPP
Sfood2  #w1  energy	PPPPUPKP
Sfood2  chatter  detail(-	WKNPPPPP
Sfood2  chatter  food()	TNOOPPPP
Sfood2  chatter with food()	RSLPPPPP
Sfood2  detail  food()	OPNPTPPP
Sfood2  food()  chatter	TPOPMPPP
Sfood2  food()  detail	TSOPJPPP
Sfood2  food()  food()	QNXPJPPP
Sfood2  food()  food2	POVPKPPP
Sfood2  food() and food()	PKNPXPPP
Sfood2  food() comma measure	OPOPWOMO
Sfood2  food() comma unknown1	MPPPSPPP
Sfood2  food() with food()	PNNPTPPP
Sfood2  food2  food()	PPXPIPPP
Sfood2  measure  chatter	NPPPSPPP
Sfood2  measure  food()	PPVPJPPP
Sfood2 and food()  food()	PLOPUPPP
Sfood2 comma detail  unknown1	LPPPUPPP
Sfood3  chatter  food(-	SMPPPPPP
Sfood3  food()  #02	QPPPOUJP
Sfood3  food()  detail	PQRPMPPP
Sfood3  food()  food()	QRQPMPPP
Sfood3  food()  food(-	PQSPMPPP
Sfood3  food()  food2	SOOPOPPP
Sfood3  food()  measure	LPPPORTP
Sfood3  food() comma detail	NPUPMPPP
Sfood3  food() comma measure	OPNPVNPP
Sfood3  food() with food()	OJUPRPPP
Sfood3  food1  food()	PWPPIPPP
Sfood3  food2  food()	PPUPLPPP
Sfood3  food3  food()	PNKPWPPP
Sfood3  food3  food3	QNMPTPPP
Sfood3  measure()  food()	POWPJPPP
Sfood3  unknown1  chatter	LPPPTPPP
Sfood3  unknown3  food(-	PVPPJPPP
Sfood3 and food()  food()	PJPPWPPP
Sfood3 and food()  unknown3	LPOPUPPP
Smeasure  chatter  aunit	TPPPPONP
Smeasure  chatter  food()	ULMRQPPP
Smeasure  chatter with food(-	PLVPOPPP
Smeasure  detail  #w1	RPPPPPNP
Smeasure  detail with food()	PSMPPPPP
Smeasure  food()  food(-	PUPPLPPP
Smeasure  food() comma detail	TPSPIPPP
Smeasure  food() with food()	NM[PLPPP
Smeasure  food(- with food-)	ONOPVPPP
Smeasure  measure()  detail	OVKPPPPP
Smeasure comma chatter  food()	OUONPPPP
Smeasure() with #exact  food(-	PLTPPPPP
Smeasure(-  food-)  detail	MPTPOPPP
Smeasure(-  food-)  food()	PIVPRPPP
Smeasure(-  food-)  measure	PPPPKRTP
Smeasure--  food-) with food()	PHVPRPPP
Smilk(-  food-)  food()	PUNPNPPP
Smilk(-  milk-)  food(-	PMOPTPPP
Sseller  #04  chatter	KPSPQPPP
Sseller  #05 colon #05	MPOPUPPO
Sseller  #unit  detail	NMVPPPPP
Sseller  chatter  chatter	KPPPVPPP
Sseller  food()  #unit	PPRPPKSP
Sseller  food()  chatter	MPUPNPPP
Sseller  food()  detail	NMSPRPPP
Sseller  food()  detail(-	PMMPVPPP
Sseller  food()  food()	PGRPXPPP
Sseller  food()  food2	OOOPSPPP
Sseller  food()  measure	PPRPLOSP
Sseller  food()  unknown1	IPXPOPPP
Sseller  food()  unknown2	JPPPVPPP
Sseller  food3  food(-	PVPPJPPP
Sseller  unknown1 stop #01	NPPPUNOP
Sseller  unknown1 stop detail(-	PLPPTPPP
Sseller()  unknown1  #02	PPPPUNNP
Sseller(-  food-)  food()	NPVPMPPP
Sunknown1  a  detail	SMPPPPPP
Sunknown1  a  food()	VJPPPPPP
Sunknown1  aunit  food2	QOPPPPPP
Sunknown1  chatter  #w0	TPNPPNLU
Sunknown1  chatter  #w1	LPPPPOUP
Sunknown1  chatter  a	ZPPPPFPP
Sunknown1  chatter  detail	QOOPQPPP
Sunknown1  chatter  food()	UJMTPPPP
Sunknown1  chatter  food(-	UJRPPPPP
Sunknown1  chatter  measure	UPPPOLQP
Sunknown1  detail  chatter	UPPPLPPP
Sunknown1  food()  detail	PONVMPPP
Sunknown1  food()  unknown3	NPOOUPPP
Sunknown1  food() and food()	QLLXQPPP
Sunknown1  food() and food(-	PNOUNPPP
Sunknown1  unknown1  #exact	LPPPPTPP
Sunknown1  unknown1  food()	XPNJPPPP
Sunknown1  unknown3  food()	LNNUTPPP
Sunknown2  a  detail	ULPPPPPP
Sunknown2  a  food()	VKOPPPPP
Sunknown2  a  food2	VJPPPPPP
Sunknown2  chatter  #w2	VPPPPLOP
Sunknown2  chatter  detail	VOLPOPPP
Sunknown2  chatter  food()	THRRQPPP
Sunknown2  chatter  food(-	UJQPPPPP
Sunknown2  chatter  measure	TPPPPPLP
Sunknown2  food()  food()	PNUPMPPP
Sunknown2  food()  food2	TOPPMPPP
Sunknown2  food()  measure	POOPWMMP
Sunknown2  food() comma detail	TNRPLPPP
Sunknown2 with food() and detail	TPLPPPPP
Sunknown3  #unit  food()	NLVPPPPP
Sunknown3  chatter  asize	VPPPPJPP
Sunknown3  chatter  detail	LVPPOPPP
Sunknown3  chatter  food()	VJKVOPPP
Sunknown3  chatter  food(-	WKOPPPPP
Sunknown3  chatter with food()	NWKPPPPP
Sunknown3  food()  #02	PPPPPJWP
Sunknown3  food()  #w1	SPTPONLP
Sunknown3  food()  chatter	SPPPMPPP
Sunknown3  food()  detail	QQSQJPPP
Sunknown3  food()  food()	MTVPIPPP
Sunknown3  food() with food()	OTOPOPPP
Sunknown3  food(-  food-)	ROVPIPPP
Sunknown3  food3  unknown3	ONOPTPPP
Sunknown3  measure  food()	TKORPPPP
Sunknown3  unknown1 with food()	VMMPPPPP
Sunknown3  unknown3  food()	TJLPVPPP
Sunknown3 comma #exact  food()	PSMPPPPP
T #0.02  food() ^ ^	MMPPPVPP
T #0.02  food3  food3	LOPPOOPW
T #0/00  chatter  chatter	YOOPPIOP
T #0/00  food() ^ ^	ONOPNZMP
T #0/00 ^ ^ ^ ^	NOOOOOTR
T #01  chatter  #03	KSPPPRPP
T #01  chatter  chatter	TPPPOLQP
T #01  chatter ^ ^	WPPPPOJP
T #01  detail  food()	NPPPPVMP
T #01  detail(-  food-)	OPPPPVLP
T #01  detail(-  food--	OPPPOUNP
T #01  food()  #unit	SPPPPSKP
T #01  food()  #w0	PPPPPTLP
T #01  food() ^ ^	OOPPOUNP
T #01  food(-  food-)	OPPPQSMP
T #01  food(-  food--	LOPPPRRP
T #01  food3  chatter	SPPPPMPP
T #01 ^ ^ ^ ^	OPPPPNRQ
T #01 comma #02  food()	LPPPPUPP
T #01 stop food(-  food-)	UPPPPLPP
T #01size ^ ^ ^ ^	OPPPONTP
T #02  #03  unknown2	TPPPPLPP
T #02  chatter  #03	MPPPPOUP
T #02  chatter  #05	WPPPOPKP
T #02  chatter  chatter	VPPPNPMP
T #02  chatter  food()	JOPPPWPP
T #02  chatter  food(-	NPPPTRKP
T #02  chatter  unknown2	VPPPOLPP
T #02  chatter ^ ^	UPRPONLP
T #02  detail  detail	OPPPTQMP
T #02  detail  food()	MPPPOTPP
T #02  detail(-  food-)	LOPPOWOP
T #02  food()  #exact	POPPNLWP
T #02  food()  chatter	VOPPPKPP
T #02  food()  food(-	OSPPORNP
T #02  food() ^ ^	LOPPOXNP
T #02  food() and a	KPPPSUMP
T #02  food() comma #exact	PPPPOLUP
T #02  food() with food()	LPPPPWNP
T #02  food(-  food-)	LSPPNSQP
T #02  food(-  food--	ONPPOUOP
T #02  food1  #03	TOPPPNPP
T #02  food1  chatter	RPPPPOPP
T #02  food2  food()	KPPPPVPP
T #02  food2  food(-	OZPPPGPP
T #02  food3  chatter	TPPPPQKP
T #02  food3  food(-	OPPPSSLP
T #02  food3  unknown1	WPPPOKOP
T #02  food3 ^ ^	LPPPSORP
T #02  unknown1  chatter	VPPPPLNP
T #02  unknown3  chatter	TPPPOONP
T #02  unknown3  food()	JOSPPTPP
T #02  unknown3  food(-	VPPPPJPP
T #02  unknown3  unknown2	UPPPOMPP
T #02  unknown3 ^ ^	JPRPRVLP
T #02 stop food() ^ ^	TPPPPOMP
T #03  chatter  chatter	WQPPOIPP
T #03  chatter  food()	MTPPPOPP
T #03  chatter  unknown3	RPPPPPOP
T #03  detail  food()	MOPPOUPP
T #03  detail(-  food-)	NOPPPTPP
T #03  food()  #01	OPPPPUMP
T #03  food() and #02	LPPPPUOP
T #03  food() and a	LPPPPTPP
T #03  food(-  food-)	MQPPOTPP
T #03  food(-  food--	LOPPPVPP
T #03  food3  chatter	UPPPPLPP
T #03  food3  food()	LPPPPUPP
T #03  seller  #05	MPPPPTPP
T #03  unknown1  chatter	TPPPPMPP
T #03  unknown3  unknown1	LPPPRNUP
T #03  unknown3  unknown2	VNPPPLPP
T #04  chatter  detail(-	LUPPPOPP
T #04  chatter  food()	LQPPOTPP
T #04  chatter  food2	LTPPROOP
T #04  chatter  unknown2	UNPPPNPP
T #04  food() ^ ^	KMRPNXPP
T #04  food2  food()	LVPPPNPP
T #04  food2 ^ ^	LOPPQVOP
T #04  food3  chatter	UOPPNNOP
T #04  food3 ^ ^	LSPPSOOP
T #04  unknown3  chatter	UOPPPMPP
T #04  unknown3  food()	TOPPPMPP
T #05  chatter  chatter	XPPPLPON
T #05  chatter  food()	JQPPSSPP
T #05  chatter  measure	KSPPSPPP
T #05  food()  #05	LPPPNPVP
T #05  food() ^ ^	SNPPOQOP
T #05  food(-  food-)	MUPPQOOO
T #05  food1 ^ ^	NPUPOPOP
T #05  unknown3  #05	LPPPNWPP
T #05  unknown3  unknown2	WNPPONPO
T #05  unknown3 ^ ^	MPPPMROV
T #exact  chatter  chatter	VPPPPKPP
T #exact  detail  #exact	ZPPPOMJP
T #exact  detail  detail(-	MPPPTSMP
T #exact  detail  energy	YPPPPGPP
T #exact  detail  food()	KPPPUVKP
T #exact  detail  food2	JPPPPWPP
T #exact  detail  food3	KPPPPVOP
T #exact  detail ^ ^	MPPPPLUR
T #exact  detail(-  food-)	MPPPOUPO
T #exact  food()  chatter	KPPPPXMP
T #exact  food()  detail	PPPPPVJP
T #exact  food()  unknown1	TPPPPKRP
T #exact  food()  unknown2	RPPPPJSP
T #exact  food()  unknown3	RPPPPKSP
T #exact  food() ^ ^	OPPPRWJO
T #exact  food(-  food-)	OPPPORQO
T #exact  food2 ^ ^	SPPPPRLP
T #exact  unknown1  food()	PPPPPLSR
T #exact  unknown3 ^ ^	NPPPPTNP
T #unit  #exact ^ ^	OOPPPNUP
T #unit  #unit  food()	PPPPPKUP
T #unit  chatter ^ ^	NPPPUOKT
T #unit  chatter(-  food-)	PPPPPUKP
T #unit  detail  detail	OPUPPQKP
T #unit  detail(-  food-)	OPOPPUMP
T #unit  food()  #exact	OOPPOMUP
T #unit  food()  #unit	OOPPPKWP
T #unit  food()  chatter	VOPPPKPP
T #unit  food()  food(-	PPPPPTLP
T #unit  food()  measure	TOPPPKRP
T #unit  food()  unknown1	PPPPPTLP
T #unit  food() ^ ^	OOPPOVMP
T #unit  food() and a	OSPPPTKP
T #unit  food() and food()	PPPPPSNP
T #unit  food(- with food-)	PPPPPWIP
T #unit  unknown1  food()	PPPPPLUP
T #unit ^ ^ ^ ^	QOPPNNQS
T #unit and food() ^ ^	PPPPPKVP
T #w0  chatter  chatter	TPOPOKQR
T #w0  chatter stop #w0	NPOPPPOU
T #w0  detail(-  food-)	QPPPRSLN
T #w0  food()  detail	PTPPPJSP
T #w0  food()  food()	NPLPQXMP
T #w0  food() ^ ^	RNSPNUKO
T #w0  food(-  food-)	LROPOUPO
T #w0  unknown1  #02	SPPPPMPP
T #w0  unknown1  chatter	UPOPPONP
T #w0 with food() ^ ^	NPOPONVP
T #w1  chatter  #w1	UPPPPNNP
T #w1  chatter  chatter	WPOPPJPP
T #w1  chatter  food()	VPPPPJOP
T #w1  chatter ^ ^	UPPPPOLP
T #w1  detail  food()	MPPPPTPP
T #w1  detail(-  food-)	LPPPPXMP
T #w1  food() comma chatter	MPPPPTPP
T #w1  unknown3  food()	NPVPOQKP
T #w2  chatter  food()	UOPPPMOP
T #w2  chatter  measure	LOPPPUPP
T #w2  detail(-  food-)	NMPPPVOP
T #w2  energy  chatter	NOPPPLPW
T #w2  food()  #w0	NPPPPTNP
T #w2  food()  food()	OUPPRKOP
T #w2  food() with a	WOPPPJPP
T #w2  food(-  chatter--	POPPOTOP
T #w2  unknown1  food()	PTPPRKPP
T #w2  unknown2  food()	OUPPPNPP
T #w2  unknown2  food2	MMPPPVPP
T #w2  unknown3  #w2	NPPPPNUP
T #w2  unknown3  food()	PSUPRJMP
T #w3  #w4 ^ ^	TPPPMPOP
T #w3  chatter  chatter	TPPPPQLP
T #w3  detail(-  food-)	LMPPPXOP
T #w3  food()  chatter	MSPPPQPP
T #w3  food() ^ ^	UMPPQNOP
T #w3  food2  food()	PTPPPMPP
T #w3  unknown3 ^ ^	LPPPNOXP
T #w4  food() ^ ^	KNPPPWPP
T a  chatter  chatter	SPPPRJRP
T a  chatter  detail(-	LPPPPTPP
T a  chatter  food()	YPPPPGPP
T a  chatter  measure	EPPPPXSP
T a  chatter  measure()	HPPPPXPP
T a  chatter  unknown1	ZPPPNIPP
T a  chatter ^ ^	LPPPPOVP
T a  detail  #w2	KPPPPUPP
T a  detail  chatter	YPPPPGPP
T a  detail  detail(-	KPPPPUPP
T a  detail  food2	UPPPPKPP
T a  detail(-  food--	MPPPPTPP
T a  food()  food()	KSPPPRPP
T a  food()  food1	VPPPPJPP
T a  food()  food2	TPPPPLPP
T a  food()  measure	JPPPOWPP
T a  food()  unknown1	XPPPPHPP
T a  food()  unknown2	XPPPPIPP
T a  food() and a	IPPPOXPP
T a  food() and chatter	UPPPPLPP
T a  food() comma unknown1	XPPPPHPP
T a  food() stop detail	LPPPPTPP
T a  food() with a	JPPPPWOP
T a  food() with aunit	KPPPPUPP
T a  food() with detail(-	LPPPPUOP
T a  food() with food(-	LPPPPUPP
T a  food(- and food--	MPPPPSPP
T a  food1  food()	SPPPPMPP
T a  food1  measure()	KPPPPUPP
T a  food2  food(-	KPPPPUPP
T a  food3  detail	OPPPTMPP
T a  unknown1  measure	TPPPPLPP
T a  unknown1 and a	SPPPPMPP
T a  unknown2  food(-	JPPPPVPP
T a  unknown2  unknown1	XPPPOKOP
T a  unknown2  unknown2	VPPPPJPP
T a  unknown3  chatter	RPPPPNPP
T a ^ ^ ^ ^	MPPPROSP
T a with food() ^ ^	NOPPQKWP
T asize  chatter  chatter	QPPPPMSP
T asize  detail(-  food-)	OPPPPSPP
T asize  food() ^ ^	NPPPOTOP
T aunit  chatter  measure	NPPPPTOP
T aunit  chatter ^ ^	SPPPPNPP
T aunit  detail  food(-	KPPPPUOP
T aunit  detail(-  food-)	MPPPPVNP
T aunit  food() ^ ^	ROPPPSMP
T aunit  food() and a	LPPPPVNP
T aunit  food() and aunit	LPPPPUPP
T aunit  food2 with chatter	TPPPPLPP
T aunit ^ ^ ^ ^	OPPPPNRS
T chatter  #02  chatter	UNPPMPPP
T chatter  #03 ^ ^	KSPPQPPP
T chatter  #04  food()	KUPPPPPP
T chatter  #exact ^ ^	LPSPRPPP
T chatter  chatter  #exact	XNPPKPPP
T chatter  chatter  chatter	TRROMOOO
T chatter  chatter  detail	UROOKPPP
T chatter  chatter  energy	TMPPPPPP
T chatter  chatter  food(-	KQPPUPPP
T chatter  chatter  food3	JSPPSPPP
T chatter  chatter  seller	LOOPVPPP
T chatter  chatter  unknown1	TMUPKPPP
T chatter  chatter ^ ^	SSQOJPOP
T chatter  detail  chatter	WNOPNPPP
T chatter  detail  food(-	KUPPQPPP
T chatter  detail(-  detail--	JVPPPPPP
T chatter  energy ^ ^	TMPPOPPP
T chatter  food()  #01	KWOPNPPP
T chatter  food()  #02	LQPPTPPP
T chatter  food()  #exact	IVPPQPPP
T chatter  food()  chatter	TPOPOOPP
T chatter  food()  detail(-	LVOPOPPP
T chatter  food()  measure	HQSPSPPP
T chatter  food()  unknown2	UNPPNPPP
T chatter  food() ^ ^	MMROUPPP
T chatter  food() and food()	YLOPMPPP
T chatter  food() comma #exact	LPPPTPPP
T chatter  food() comma detail	JTPPRPPP
T chatter  food(-  food--	ITPPSPPP
T chatter  food1  food(-	JVPPPPPP
T chatter  food2  chatter	UOPONPPP
T chatter  food2  food()	UKPPQPPP
T chatter  food2  food(-	IVPPRPPP
T chatter  food3  chatter	VNOPNPPP
T chatter  food3  food(-	KUPPPPPP
T chatter  food3  food3	KQPPUPPP
T chatter  food3 ^ ^	LTRPOPPP
T chatter  measure ^ ^	NSOQPPPP
T chatter  seller ^ ^	WPOPJPPP
T chatter  unknown1  chatter	TLOPQPPP
T chatter  unknown1  food()	KRORSPPP
T chatter  unknown2  chatter	VJPPQPPP
T chatter  unknown2 ^ ^	QOUPKPPP
T chatter  unknown3  chatter	TOOPOPPP
T chatter and a  food(-	LPPPTPPP
T chatter colon food(-  food-)	SMPPPPPP
T chatter comma chatter  chatter	TPOPMPPP
T chatter comma food()  chatter	TPPPMPPP
T chatter with #unit  food(-	SPPPMPPP
T chatter with chatter ^ ^	NSOPPPPP
T chatter with detail(-  food-)	UPOPMPPP
T chatter with food()  food()	WPOPKPPP
T chatter with food() ^ ^	TOOPOPPP
T chatter with food() and food()	UOOPNPPP
T chatter()  chatter  energy	TLPPPPPP
T chatter()  food()  #unit	JXPPPOPP
T chatter()  food()  measure	NVPPNOPP
T chatter(-  food-)  #02	WJPPPPPP
T chatter(-  food-)  energy	WIPPPPPP
T chatter(-  food-)  food(-	RJROSOPP
T chatter(-  food-) and chatter	SKRPPPPP
T chatter(-  food-) colon food(-	TLPPPPPP
T chatter(-  food-) with food()	HXPPQOPP
T chatter(-  food--  food-)	LYPOMOPP
T detail  #01  food()	LPPPUPPP
T detail  #02  food3	TOMPPPPP
T detail  #04  food()	VJPPPPPP
T detail  #exact  chatter	VKPPPPPP
T detail  #exact  detail	NOXPKPPP
T detail  #exact ^ ^	RMXPIPPP
T detail  #unit ^ ^	VNNPNPPP
T detail  #w1 ^ ^	VOLPOPPP
T detail  a  food(-	UKPPPPPP
T detail  aunit  food(-	UKPPPPPP
T detail  chatter  #02	UMOPOPPP
T detail  chatter  a	TMPPPPPP
T detail  chatter  chatter	YHQPNPPP
T detail  chatter  detail	RSMPOPPP
T detail  chatter  food2	NTOPOPPP
T detail  chatter  unknown2	SNOPQPPP
T detail  chatter  unknown3	ORTPKPPP
T detail  chatter ^ ^	SQLRNPPP
T detail  chatter with chatter	ONTPPPPP
T detail  chatter with food()	XLMPNPPP
T detail  detail  #exact	NNWPMPPP
T detail  detail  chatter	VOQPKPPP
T detail  detail  food()	JWOPQPPP
T detail  detail  food(-	POMRSPPP
T detail  detail ^ ^	LMXOQPPP
T detail  detail(-  food-)	PULPPPPP
T detail  energy ^ ^	SMPPQPPP
T detail  food()  #02	OVMPOPPP
T detail  food()  #exact	LTNPRPPP
T detail  food()  #unit	H[MPQPPP
T detail  food()  #w0	MPOPUPPP
T detail  food()  a	UKPPPPPP
T detail  food()  detail	LRPPRPPP
T detail  food()  detail(-	ORMPRPPP
T detail  food()  energy	JSNPUPPP
T detail  food()  food()	LXPONPPP
T detail  food()  food(-	K[MPNPPP
T detail  food()  food2	HUPPSPPP
T detail  food() ^ ^	LSPPSPOP
T detail  food() and #unit	ULPPPPPP
T detail  food() and a	KWOPPPPP
T detail  food() and asize	OTNPPPPP
T detail  food() and chatter	NRRPNPPP
T detail  food() and food()	RLRPPOPP
T detail  food() comma aunit	VNMPPPPP
T detail  food() comma chatter	HWPPRPPP
T detail  food() comma detail	KRMPWPPP
T detail  food() comma food()	MNRPSPPP
T detail  food() comma unknown1	IVRPPPPP
T detail  food() with chatter	KWOPPPPP
T detail  food() with food()	PNQPQPPP
T detail  food(-  chatter--	MTPPPPPP
T detail  food(-  food-)	KTNOWOPP
T detail  food2  food()	IWLPUOPP
T detail  food2  unknown2	UKPPPPPP
T detail  food2 ^ ^	PSNPOPPP
T detail  food3 comma detail	MSPPPPPP
T detail  measure  measure	KPPPUPPP
T detail  measure ^ ^	NQPUMPPP
T detail  unknown1  unknown1	WIPPPPPP
T detail  unknown1 ^ ^	XPKPMPPP
T detail  unknown2 with a	TMPPPPPP
T detail  unknown3  #unit	NUMPPPPP
T detail  unknown3  chatter	VJPPPPPP
T detail  unknown3  measure	OOVPKPPP
T detail and food() ^ ^	MPNPUPPP
T detail comma #exact ^ ^	OPLPUPPP
T detail comma detail  food()	UKPPQPPP
T detail comma detail(-  food-)	LRMSSPPP
T detail comma food()  chatter	VJPPPPPP
T detail comma unknown1  food()	UPMPNPPP
T detail with a  detail(-	KPSPRPPP
T detail with aunit  food()	NPVPLPPP
T detail with detail  food()	VONOMPPP
T detail with detail(-  food-)	WONPMPPP
T detail with food()  food()	VONPNPPP
T detail with food() ^ ^	ONVPMPPP
T detail with food() and food()	\\NKPLPPP
T detail with food() and food3	TPLPOPPP
T detail with food() comma food()	TOMPQPPP
T detail with food(-  food-)	TOSPKPPP
T detail with food2  food()	UONPNPPP
T detail with unknown2  food()	WNLPOPPP
T detail()  chatter  chatter	LRPPRPPP
T detail()  detail  food()	TNPPPPPP
T detail()  detail(-  food--	SMQPOPPP
T detail()  food()  #unit	NTOPPPPP
T detail()  food()  food()	PQVOKOOP
T detail()  food()  food(-	PUOPMPPP
T detail()  food() ^ ^	HUTPPPPP
T detail()  measure  food()	VMPPOPPP
T detail() ^ ^ ^ ^	NSNOTPOO
T detail(-  chatter--  food-)	PRSPLPPP
T detail(-  food-)  #01	PVNPLPPP
T detail(-  food-)  #02	PVOPLPPP
T detail(-  food-)  #03	PVNPLPPP
T detail(-  food-)  chatter	UMUOKOOO
T detail(-  food-)  food(-	PWOPLPPP
T detail(-  food-)  food2	UJRPOPPP
T detail(-  food-)  unknown1	SJOPSPPP
T detail(-  food-) ^ ^	NQPRROOO
T detail(-  food-) and a	NROPQPPP
T detail(-  food-) and food()	MRVONOPP
T detail(-  food-) comma chatter	PSNPQOPP
T detail(-  food-) comma food()	NJSPUPPP
T detail(-  food-) with #exact	PMPPTPPP
T detail(-  food-) with aunit	OVOPMPPP
T detail(-  food-) with chatter	PSNPPPPP
T detail(-  food-) with food()	LNTOUOPP
T detail(-  food--  food-)	PVKOSOOO
T detail(- and food--  food-)	MWPPMPPP
T energy  #exact  food()	NOPPPOPU
T energy  chatter  chatter	MOPPPMPW
T energy  chatter ^ ^	MOPPPOOX
T energy  detail(-  food-)	OPPPPVPK
T energy  food() ^ ^	POPPQYNI
T energy ^ ^ ^ ^	OOOPNOSS
T energy stop a  food()	TPPPPPPL
T food()  #01  food()	LVRPLPPP
T food()  #01  food(-	MVOPNPPP
T food()  #02  food()	LUPPOPPP
T food()  #02  food(-	NULPQPPP
T food()  #exact  detail(-	NXLPPPPP
T food()  #exact  food()	NNVQNPPP
T food()  #exact ^ ^	NTMPQPPP
T food()  #exact comma food()	POLPUPPP
T food()  #unit  chatter	LTSPMPPP
T food()  #unit  food()	KYPPLPPP
T food()  #unit  food(-	PUOPLPPP
T food()  #unit ^ ^	NSNOSPPP
T food()  #w0  food()	OWOPKPPP
T food()  #w0 ^ ^	PLTPPPPP
T food()  #x2 comma food()	LTPPPPPP
T food()  chatter  #unit	HTSPRPPP
T food()  chatter  #w0	MRRPPPPP
T food()  chatter  aunit	MVNPPPPP
T food()  chatter  chatter	UPONQOOO
T food()  chatter  detail(-	MSNPRPPP
T food()  chatter  energy	UKPPPPPP
T food()  chatter  food()	KWQONPPP
T food()  chatter  food1	WIOPQPPP
T food()  chatter  food2	RLOPTPPP
T food()  chatter  measure	VIPPRPPP
T food()  chatter  unknown1	YHPPOPPP
T food()  chatter  unknown2	ZGKPTPPP
T food()  chatter  unknown3	XIPPOPPP
T food()  chatter stop a	TLPPPPPP
T food()  chatter stop chatter	VJPPPPPP
T food()  chatter with chatter	WKPOPPPP
T food()  chatter with food()	FRUPSPPP
T food()  chatter with food(-	MROPRPPP
T food()  chatter(-  food-)	NWOPLPPP
T food()  chatter(-  food--	PTMPOPPP
T food()  detail  food()	PVPPJPPP
T food()  detail  food2	UKPPPPPP
T food()  detail  measure	PLOPVPPP
T food()  detail  unknown3	PSSPJPPP
T food()  detail ^ ^	PLRPRPPP
T food()  detail with food()	MMUPQPPP
T food()  detail(-  food-)	NZMPMPPP
T food()  detail(-  food--	OUMPOPPP
T food()  energy ^ ^	WHPPRPPP
T food()  food()  #01	OTNPOPPP
T food()  food()  #02	MUOPOPPP
T food()  food()  #unit	MUNPQPPP
T food()  food()  #w0	PSSPJPPP
T food()  food()  chatter	RTMOPOOP
T food()  food()  chatter(-	QROPNPPP
T food()  food()  detail	NRRPNPPP
T food()  food()  detail(-	KURPOPPP
T food()  food()  food()	LQWONPOP
T food()  food()  food(-	LWQPMPPP
T food()  food()  food1	TLQPOPPP
T food()  food()  food2	MPUPNPPP
T food()  food()  food3	PK[PJPPP
T food()  food()  measure	QQLPRPPP
T food()  food()  unknown1	QMVPLPPP
T food()  food()  unknown3	UNRPKPPP
T food()  food() ^ ^	OTNPPPPP
T food()  food() and food()	ONWPMPPP
T food()  food() comma food()	PSIPTPPP
T food()  food() comma food(-	OPMPTPPP
T food()  food() stop #w0	PPSPMPPP
T food()  food() with #unit	LVOPPPPP
T food()  food() with aunit	LTMPSPPP
T food()  food() with food()	NLQOVPPP
T food()  food() with unknown1	XHPPPPPP
T food()  food() with unknown3	PPIPWPPP
T food()  food(-  food-)	QUNONPPP
T food()  food1  chatter	UJRPOPPP
T food()  food1  unknown2	XHPPPPPP
T food()  food1 ^ ^	PKPPTPPP
T food()  food2  chatter	YFRPPPPP
T food()  food2  food()	LQSPQPPP
T food()  food2  food2	RMSPNPPP
T food()  food2 comma food()	UKOPQPPP
T food()  food3  detail()	PRSPKPPP
T food()  food3  food()	NVQPKPPP
T food()  food3  food3	TNLPRPPP
T food()  food3  unknown2	UKPPPPPP
T food()  food3 ^ ^	SPSPKPPP
T food()  measure  #01	PMNPVPPP
T food()  measure  #02	SORPLPPP
T food()  measure  #exact	MWLPPPPP
T food()  measure  detail(-	PVOPKPPP
T food()  measure  food()	NYOPJPPP
T food()  measure ^ ^	OOLQVPPP
T food()  measure and food()	PKUPPPPP
T food()  unknown1  a	KUPPPPPP
T food()  unknown1  chatter	[HPMPPPP
T food()  unknown1  food()	KPNTTPPP
T food()  unknown1  unknown1	SMPPPPPP
T food()  unknown1  unknown2	SJSPPPPP
T food()  unknown1 ^ ^	SNQSLPPP
T food()  unknown2  chatter	WJPPPPPP
T food()  unknown2  detail	NUMPPPPP
T food()  unknown2  food(-	YGPPPPPP
T food()  unknown2  unknown1	XHPPPPPP
T food()  unknown2  unknown2	]DOPPPPP
T food()  unknown2 ^ ^	ZLOMNPPP
T food()  unknown2 with food()	JVPPPPPP
T food()  unknown3  #unit	SLOPRPPP
T food()  unknown3  chatter	XKPPMPPP
T food()  unknown3  detail	OMVPOPPP
T food()  unknown3  detail(-	PUPPKPPP
T food()  unknown3  unknown3	RQPPMPPP
T food()  unknown3 ^ ^	PPQRMPPP
T food()  unknown3 with chatter	WIPPPPPP
T food() ^ ^ ^ ^	PRPRPONO
T food() and #02  food()	MNTPQPPP
T food() and #02  food(-	PULPPPPP
T food() and #03  food()	PTMPPPPP
T food() and chatter  a	XIPPPPPP
T food() and chatter  food()	MVNOQPPP
T food() and detail  a	PTLPPPPP
T food() and food()  chatter	MUQPOPPP
T food() and food()  food()	KPHO^PPP
T food() and food() ^ ^	MRRQNPPP
T food() and food() and food()	KTROPPPP
T food() and food() comma chatter	SKSPQPPP
T food() and food() comma detail	MSPPPPPP
T food() and food(-  food-)	JTNPUPPP
T food() and food3 ^ ^	SLSPOPPP
T food() and unknown2  chatter	UKPPPPPP
T food() colon #02  food()	SLPPQPPP
T food() colon chatter  chatter	VJPPPPPP
T food() colon food()  food()	OMOPVPPP
T food() colon food() comma food()	JTNPSPPP
T food() colon food(-  food-)	TLPPPPPP
T food() comma #02  food()	NPNPSPPP
T food() comma #02  food(-	SKSPPPPP
T food() comma #exact  food(-	PVLPOPPP
T food() comma #exact ^ ^	OOPPSPPP
T food() comma #unit  food(-	QRLPPPPP
T food() comma #w0 ^ ^	PPTPLPPP
T food() comma chatter  chatter	SSLOQOPP
T food() comma chatter  food()	OTMROPPP
T food() comma food() ^ ^	QNIPXPPP
T food() comma food() and a	KPVOPPPP
T food() comma food() and food()	KOZPMPPP
T food() comma food() comma food()	NLWOPPPP
T food() comma food() with food()	PLNPVPPP
T food() comma food(-  food-)	NSLOUPPP
T food() comma food(-  food--	NUMPPPPP
T food() line #exact  food(-	PTKPQPPP
T food() line a  food()	NSMPQPPP
T food() line chatter(-  food-)	LROSPPPP
T food() line detail(-  food-)	MTOPPPPP
T food() line food() ^ ^	PSOPOPPP
T food() stop #exact  food(-	OSNPPPPP
T food() stop a  food()	SRLPPPPP
T food() stop chatter  chatter	LUPPPPPP
T food() stop chatter  food(-	TLPPPPPP
T food() stop detail  a	KUPPPPPP
T food() stop detail(-  food-)	SMMPSPPP
T food() stop food() ^ ^	ULQPNPPP
T food() stop food(-  food-)	UMNPPPPP
T food() with #unit  food()	IQTPSPPP
T food() with #unit ^ ^	TONPPPPP
T food() with a  food()	JPWPPOPP
T food() with chatter  chatter	VLONRPPP
T food() with chatter  food()	KUPPPPPP
T food() with chatter  food1	VKOPPPPP
T food() with chatter  food2	UKPPPPPP
T food() with detail(-  food-)	KRQPSPPP
T food() with food()  chatter	KQUOQPPP
T food() with food()  food()	LORPSPPP
T food() with food() ^ ^	MUPPOPPP
T food() with food() and food()	MPPRQPPP
T food() with food() comma food()	NQKRUPPP
T food() with food() with chatter	NRLPTPPP
T food() with food(-  food-)	LRRPRPPP
T food() with measure ^ ^	RTNPLPPP
T food() with unknown2  chatter	ULPPPPPP
T food() with unknown3 ^ ^	PMUPOPPP
T food(-  food-)  #01	OYKPNPPP
T food(-  food-)  #02	OWMPNPPP
T food(-  food-)  #unit	QTKPRPPP
T food(-  food-)  chatter	WQLOPOOO
T food(-  food-)  detail(-	QURPHPPP
T food(-  food-)  food()	NPYOLPOP
T food(-  food-)  food(-	OUQPLPPP
T food(-  food-)  food2	VGWPMPPP
T food(-  food-)  food3	PXQPHPPP
T food(-  food-)  measure	NRLPTPPP
T food(-  food-)  measure(-	PMNPUPPP
T food(-  food-)  unknown2	YIPPOPPP
T food(-  food-)  unknown3	PUSPHPPP
T food(-  food-) and #unit	ONTPOPPP
T food(-  food-) and a	MSNPSPPP
T food(-  food-) and food()	NNUPPPPP
T food(-  food-) comma food()	NJWQPPPP
T food(-  food-) comma unknown1	VLNPPPPP
T food(-  food-) line chatter	OTOPNPPP
T food(-  food-) stop chatter	MSQPPPPP
T food(-  food-) with #02	LQSPPPPP
T food(-  food-) with food()	KRGO]OPP
T food(-  food-) with food2	POMPTPPP
T food(-  food--  food-)	NSOOSOOO
T food(- and food-)  unknown3	SMPPPPPP
T food(- and food-) ^ ^	ORSPLPPP
T food(- and food-) comma chatter	VJPPPPPP
T food-)  #02  food()	PTRPKPPP
T food-)  #exact ^ ^	RVNPJPPP
T food-)  #unit ^ ^	LQNPUPPP
T food-)  chatter  #03	QOMPSPPP
T food-)  chatter  chatter	RKTOPOOP
T food-)  chatter with food()	PNMPUPPP
T food-)  detail  measure	PPSPMPPP
T food-)  detail(-  food-)	PUQPJPPP
T food-)  food()  #exact	PSSPJPPP
T food-)  food() ^ ^	PSPPNPPP
T food-)  food() line food()	PSSPJPPP
T food-) and food() ^ ^	ORNPRPPP
T food-) and food(-  food-)	PMNPVPPP
T food--  food-)  food(-	PUOPLPPP
T food--  food-) ^ ^	PNTOQOOO
T food--  food--  food-)	PNOPUPPP
T food-- and food-)  food()	PTPPLPPP
T food1  chatter  chatter	YMOPLOPP
T food1  chatter  detail()	UMPPOPPP
T food1  detail  food(-	MSPPPPPP
T food1  detail(-  food-)	JSOPUPPP
T food1  food()  #unit	LTQPOPPP
T food1  food()  chatter	SKOPSPPP
T food1  food()  detail	JSTPPPPP
T food1  food()  detail(-	LVRPMPPP
T food1  food()  food()	LRVPMPPP
T food1  food()  unknown3	VMPOPPPP
T food1  food(-  food-)	IUOPTPPP
T food1  food2  food()	JWPPPPPP
T food1  food2 ^ ^	OUNPOPPP
T food1  unknown3 ^ ^	TQPPLPPP
T food1 with chatter  chatter	TNPPNPPP
T food1 with detail(-  food-)	JPSPSPPP
T food1 with food()  food()	VPOPLPPP
T food1 with food() comma food()	MPPPSPPP
T food2  #exact ^ ^	OKSPSPPP
T food2  #unit  food()	OTNPPPPP
T food2  #w1  energy	KUPPPPPP
T food2  chatter  chatter	WKNOROPP
T food2  chatter ^ ^	PNXOKPPP
T food2  detail  #exact	KUPPPPPP
T food2  detail  food(-	SLPRPPPP
T food2  detail with food()	TQOPLPPP
T food2  detail with food(-	UPNPNPPP
T food2  detail()  chatter	MWOPMPPP
T food2  food()  #0.02	TLPPPPPP
T food2  food()  food()	NSXPHPPP
T food2  food()  food(-	QUOPKPPP
T food2  food()  food2	KWPPNPPP
T food2  food()  measure	LWPPNPPP
T food2  food()  unknown1	SIUPPPPP
T food2  food() comma chatter	MSSPNPPP
T food2  food() with aunit	JVPPPPPP
T food2  food() with food()	JWPPPPPP
T food2  food(-  food-)	ORNPROPP
T food2  food2  food()	JVMPSPPP
T food2  food3  #exact	NRPPPPPP
T food2  food3  food(-	JWPPPPPP
T food2  measure  chatter	LVOPPPPP
T food2  unknown1  chatter	UMOPOPPP
T food2  unknown1 ^ ^	UPOPMPPP
T food2  unknown2  chatter	VKPPOPPP
T food2  unknown2  food()	VJPPPPPP
T food2  unknown2  food3	RNPPPPPP
T food2  unknown3 ^ ^	WPNPKPPP
T food2 and food()  food()	JWNPQPPP
T food2 and food() ^ ^	NPVPMPPP
T food2 colon food() comma food()	UPPPLPPP
T food2 comma food(-  food-)	POLPUPPP
T food2 with aunit  food()	TPPPMPPP
T food2 with chatter  food2	VJPPPPPP
T food2 with detail(-  food-)	LSOPRPPP
T food2 with food() ^ ^	VPOPKPPP
T food2 with food() and food()	KROPTPPP
T food2 with food(-  food--	OOUPNPPP
T food3  #02  food()	MOOPVPPP
T food3  #exact  food()	PSSPJPPP
T food3  #exact ^ ^	NLRPTPPP
T food3  chatter  #unit	LRRPPPPP
T food3  chatter  chatter	SMPPRPOP
T food3  chatter  food()	JUOPRPPP
T food3  chatter  food(-	UKPPPPPP
T food3  chatter  unknown3	OPNOTPPP
T food3  chatter comma food()	XOMPLPPP
T food3  chatter with food()	ROSPLPPP
T food3  detail  food()	MVNPOPPP
T food3  detail ^ ^	WPKPOPPP
T food3  detail(-  food-)	MUSPLPPP
T food3  energy ^ ^	TLPPPPPP
T food3  food()  food()	KUSPNOPP
T food3  food()  food(-	MUMPPPPP
T food3  food()  food2	WLPPMPPP
T food3  food()  food3	NPXPJPPP
T food3  food()  unknown1	TLPPPPPP
T food3  food() ^ ^	PPNPTOPP
T food3  food(-  food--	NPNPTPPP
T food3  food1  food()	PVOPKPPP
T food3  food2  food2	NPUPMPPP
T food3  food3  #exact	OUPPLPPP
T food3  food3  food()	LUSPMPPP
T food3  food3  food3	TLQPPPPP
T food3  unknown2  chatter	UKPPPPPP
T food3  unknown3  food(-	MVPPMPPP
T food3  unknown3  unknown1	UKPPPPPP
T food3  unknown3 ^ ^	RPRPLPPP
T food3 and food()  chatter	VJPPPPPP
T food3 and food() ^ ^	LPTPQPPP
T food3 with detail(-  food-)	KUPPPPPP
T measure  #01  food()	PPPPNLVP
T measure  #02 with unknown3	NPWPLPOP
T measure  #03  food(-	LWPPPMPP
T measure  #unit  food()	PPPPOVMP
T measure  #w1 ^ ^	WPPPNONP
T measure  chatter  #w0	SPPPNPOP
T measure  chatter  chatter	ZLOPQIRP
T measure  chatter  food()	PUPPONNP
T measure  chatter  food2	QPTPNPMP
T measure  chatter ^ ^	MOOPQOVP
T measure  chatter(-  food-)	LMPPPWPP
T measure  detail  food()	OMPPPWNP
T measure  detail ^ ^	PONPMOWP
T measure  detail(-  food-)	KRQPRTMP
T measure  detail(-  food--	OMPPPVNP
T measure  food()  #exact	MVPPPMPP
T measure  food()  food()	NQRPNVLP
T measure  food()  unknown2	VPPPPKPP
T measure  food() ^ ^	LTOPOZIO
T measure  food() and #unit	KPPPPUPP
T measure  food() and a	KOPPPWPP
T measure  food() comma #exact	LPPPPTPP
T measure  food() stop food()	UPPPPKPP
T measure  food(-  food-)	LSNPSULO
T measure  food1  detail(-	MVPPPMPP
T measure  food3  food()	PNPPPVLP
T measure  measure  detail(-	NOPPPWLP
T measure  measure  food()	OOPPOZIP
T measure  measure  food(-	KLPPPZPP
T measure  measure ^ ^	NONPNLZR
T measure  measure comma food()	PSPPPJSP
T measure  measure()  food()	MOPPPZKP
T measure  measure() ^ ^	OPOPLIWV
T measure  milk()  food()	LMPPPXOP
T measure  seller(-  food--	OMPPPTPP
T measure  unknown1  food()	PPPPMNUP
T measure  unknown3  chatter	UPPPPKPP
T measure  unknown3  food()	OSPPSMNP
T measure  unknown3 ^ ^	PPSPQQLP
T measure ^ ^ ^ ^	NOPPQNSQ
T measure and food() ^ ^	PPOPOOVN
T measure line food(-  food-)	PPNPNPUP
T measure with a  food()	PPPPLPTP
T measure()  food() ^ ^	NKPPPYOP
T measure()  food(-  food-)	OPPPQQOP
T measure(-  food-)  food(-	OSPPOPOP
T milk(-  food-) ^ ^	NUPPNPPP
T seller  #02  food(-	WIPPPPPP
T seller  #unit  detail	SKPPRPPP
T seller  detail(-  food-)	LUPPPPPP
T seller  food()  food()	NUPPPOPP
T seller  food() ^ ^	KQPPTPPP
T seller  food() and a	MSPPPPPP
T seller  food(-  food-)	FZPPQOPP
T seller  measure  detail(-	VJPPPPPP
T seller(-  detail--  food-)	TMPPPPPP
T seller(-  food--  food-)	MVPPPNPP
T unknown--  food-)  unknown1	VPPPKPPP
T unknown--  food-) ^ ^	MONPWPOP
T unknown1  chatter  chatter	UOPPNOPP
T unknown1  detail(-  food-)	TPPPMPPP
T unknown1  food()  chatter	ULPPPOPP
T unknown1  food()  unknown1	SPQPMPPP
T unknown1  food() with detail(-	TPMPOPPP
T unknown1  food2  food(-	JVPPPPPP
T unknown1  food2 ^ ^	NOPPSPPP
T unknown1  measure ^ ^	KPSPSPPP
T unknown1  unknown1  chatter	TOPPNPPP
T unknown2  chatter  chatter	WNOPMPPP
T unknown2  detail  chatter	UOPPLPPP
T unknown2  detail  food()	TKOPSPPP
T unknown2  food()  #unit	JVPPPPPP
T unknown2  food()  chatter	UMPPOOPP
T unknown2  food() and food()	ITSPPPPP
T unknown2  food() comma detail	TMPPPOPP
T unknown2  food() comma food()	RRPPLPPP
T unknown2  food(-  food-)	XKOOPOOO
T unknown3  #02 ^ ^	VPPPKPPP
T unknown3  #03  unknown3	TLPPPPPP
T unknown3  #04 ^ ^	UPNPMPPP
T unknown3  #05  unknown3	KUPPPPPP
T unknown3  #unit  food()	TKOPRPPP
T unknown3  #unit  unknown3	KUPPPPPP
T unknown3  #unit ^ ^	JTPPSPPP
T unknown3  chatter  chatter	VOOOMPPP
T unknown3  chatter  food()	SOOPPOPP
T unknown3  chatter  food(-	UKPPPPPP
T unknown3  chatter ^ ^	YNMPMPPP
T unknown3  chatter(-  food-)	KWPPOPPP
T unknown3  detail  chatter	SMPPPPPP
T unknown3  detail  food2	KTRPPPPP
T unknown3  detail ^ ^	OOUPMPPP
T unknown3  energy ^ ^	WIPPPPPP
T unknown3  food()  #exact	IYOPOPPP
T unknown3  food()  #unit	JXOPOPPP
T unknown3  food()  detail	ISOPVPPP
T unknown3  food()  food()	JWTPLPPP
T unknown3  food()  measure	LQOPUPPP
T unknown3  food() and food()	TOPPMPPP
T unknown3  food() with #01	KUPPPPPP
T unknown3  food(-  food--	MVOPNPPP
T unknown3  food2  food()	MWPPMPPP
T unknown3  measure  #05	LTPPPPPP
T unknown3  measure  food()	WKNPPPPP
T unknown3  measure ^ ^	HRSPTPPP
T unknown3  unknown1  #05	RNPPPPPP
T unknown3  unknown1  chatter	TMPPPPPP
T unknown3  unknown2  chatter	TLPPPPPP
T unknown3  unknown3  detail	KRTPOPPP
T unknown3  unknown3  food()	SIRPSPPP
T unknown3  unknown3  food2	MSPPPPPP
T unknown3 and #02  food()	LSPPQPPP
T unknown3 and aunit  food()	MPUPNPPP
T unknown3 and food(-  food-)	NPNPUPPP
T unknown3 comma chatter  chatter	RLOPSPPP
T unknown3 comma detail(-  food-)	LRPPRPPP
T unknown3 comma food(-  food-)	LSTOPPPP
T unknown3 comma unknown3 comma food(-	MTPPPPPP
T unknown3 line food(-  food-)	LTPPPPPP
T unknown3 stop food() ^ ^	TLPPPPPP
T unknown3 with detail(-  food-)	WLPPMPPP
T unknown3 with food() ^ ^	UMOPOPPP
T unknown3 with unknown3  food()	RLPPSPPP
Tand #w0  food() ^ ^	OONPOVOO
Tand a  chatter  chatter	UPPPPLPP
Tand a  detail(-  food-)	LPPPOUPP
Tand a  food()  chatter	UPPPPLPP
Tand a  food() ^ ^	LPOPOXOP
Tand a  food() with chatter	VPPPPJPP
Tand a  food(-  food-)	IPPPOXPP
Tand a  food3 ^ ^	NPPPOSPP
Tand a  unknown3  chatter	TPPPPLPP
Tand a  unknown3 ^ ^	LPPPPTPP
Tand aunit  food() ^ ^	OOOPOTPP
Tand chatter  detail ^ ^	NOTPOPPP
Tand chatter  food() ^ ^	LURPNPPP
Tand chatter(-  food-) ^ ^	OLSOSOPP
Tand detail  a  food()	VMOPOPPP
Tand detail  detail  food()	RUKPOPPP
Tand detail  food()  food()	PKPPVPPP
Tand detail  food() ^ ^	OTUPIPPP
Tand detail  food() comma measure	JQPPUPPP
Tand detail  food(-  food-)	NYPPJPPP
Tand detail  unknown3 ^ ^	OVMPNPPP
Tand detail with food() ^ ^	UOKPQPPP
Tand detail(-  food-)  #unit	PWOPJPPP
Tand detail(-  food-)  chatter	PWQPIPPP
Tand detail(-  food-)  food()	PBOP\`PPP
Tand detail(-  food-) ^ ^	ORTOMOOO
Tand detail(-  food-) and food()	PVPPJPPP
Tand food()  #exact ^ ^	PUMPNPPP
Tand food()  chatter  chatter	O]QOEPPP
Tand food()  detail(-  food-)	PLPPTPPP
Tand food()  energy ^ ^	PUQPKPPP
Tand food()  food()  chatter	PKPPVPPP
Tand food()  food()  food()	PMOPUPPP
Tand food()  food() ^ ^	OMNPVPPP
Tand food()  food(-  food-)	PHOPZPPP
Tand food()  food3  food()	PLPPTPPP
Tand food()  unknown1  food()	PUPPKPPP
Tand food() and a  food()	PSPPNPPP
Tand food() and food() ^ ^	PVPPKPPP
Tand food() comma detail ^ ^	PMOPTPPP
Tand food() with a  food()	PLPPUPPP
Tand food() with food(-  food-)	PJQPUPPP
Tand food(-  chatter--  food-)	PUPPKPPP
Tand food(-  food-)  chatter	QSQPLPPP
Tand food(-  food-)  food()	PIOPXPPP
Tand food(-  food-)  food(-	PKPPVPPP
Tand food(-  food-) ^ ^	OTRQLPPP
Tand food-)  chatter  seller	PTPPMPPP
Tand food-)  food(-  food-)	PLPPVOPP
Tand food-) comma food(-  food-)	PLPPTPPP
Tand food-) with aunit  food()	PWPPIPPP
Tand food-) with food(-  food-)	PNPPSPPP
Tand food1  food() ^ ^	NTSPLPPP
Tand unknown1  detail ^ ^	MPPPSPPP
Tand unknown3 ^ ^ ^ ^	POUPMPPP
Tcolon #01  food()  detail(-	PPPPSMPP
Tcolon #01  food(-  food-)	SPPPSKOP
Tcolon #02  food(-  food-)	MPPPPWLP
Tcolon #exact  detail ^ ^	PPPPPMTP
Tcolon #exact  food() comma #exact	PPPPPXIP
Tcolon #exact  food() comma food()	PPPPPULP
Tcolon detail  food() comma food()	MPVPNPPP
Tcolon detail ^ ^ ^ ^	MPLPXPPP
Tcolon detail(-  food-) comma food()	ONTPPPPP
Tcolon detail(-  food--  food-)	PNSPPPPP
Tcolon food()  chatter  food()	VPLPOPPP
Tcolon food() comma food() comma food()	RNROPPPP
Tcolon food() comma food(-  food-)	POTPNPPP
Tcolon food() stop chatter  chatter	PPMPUPPP
Tcolon food(-  food-) ^ ^	PPKPVPPP
Tcolon food2 comma food() comma food()	MPUPOPPP
Tcolon food3 comma food() comma food()	PPUPLPPP
Tcolon food3 stop #exact ^ ^	OPMPTPPP
Tcolon unknown3 ^ ^ ^ ^	PKVPPPPP
Tcomma #02  chatter  chatter	JPPPPPVP
Tcomma #02  chatter ^ ^	MPPPPOTP
Tcomma #exact  chatter ^ ^	OPPPPLTQ
Tcomma #exact  food() comma #exact	PPPPPVKP
Tcomma #exact  food(-  food-)	OPPPPYJO
Tcomma #exact  food2 ^ ^	UPPPPLPP
Tcomma #exact  unknown3 ^ ^	OPPPPVKP
Tcomma #exact ^ ^ ^ ^	NPOPOLVR
Tcomma #unit  food() ^ ^	OOPPPUNP
Tcomma #unit  food(-  food-)	VOPPPOMP
Tcomma #unit ^ ^ ^ ^	NOOPPMUS
Tcomma #unit comma chatter  chatter	OPPPPNTP
Tcomma #w0  food()  #w0	YPPPPJNP
Tcomma #w0  food(-  food-)	OPPPPVNO
Tcomma #w0 line #01  food()	OPPPPOTO
Tcomma #w1  food()  #w1	VPPPPJPP
Tcomma #w1  food2 comma detail	OPPPUNOP
Tcomma #w1 with food(-  food-)	UPPPPMNP
Tcomma #w2  chatter  food()	WPPPPLNP
Tcomma #w2 ^ ^ ^ ^	NOPPONRS
Tcomma #w3  food()  food()	ONPPPUOP
Tcomma a  chatter  measure	LPPPPMWP
Tcomma a  food() and a	KPPPOVPP
Tcomma asize  #w1 ^ ^	MPPPPNVP
Tcomma chatter  chatter  chatter	TOPOOOOO
Tcomma chatter  chatter  unknown1	NPSPOPPP
Tcomma chatter  detail  food1	MPMPVPPP
Tcomma chatter  detail ^ ^	IPYPOPPP
Tcomma chatter  detail comma #exact	MPNPVPPP
Tcomma chatter  detail with food()	MPVPMPPP
Tcomma chatter  food()  chatter	TPOPMPPP
Tcomma chatter  food() comma food()	KOWPPPPP
Tcomma chatter  measure  food2	LPOPUPPP
Tcomma chatter  measure ^ ^	XPLPMPPP
Tcomma chatter  unknown1  chatter	UPOPLPPP
Tcomma detail  chatter  food()	RPQPMPPP
Tcomma detail  chatter comma detail	NPNPTPPP
Tcomma detail  detail ^ ^	OPUPLPPP
Tcomma detail  detail colon food(-	PPLPTPPP
Tcomma detail  food()  #exact	PULPOPPP
Tcomma detail  food()  chatter	PQSPLPPP
Tcomma detail  food() ^ ^	OTMPPPPP
Tcomma detail  food() with food()	OOTPNPPP
Tcomma detail  food(-  food-)	WMMPOPPP
Tcomma detail ^ ^ ^ ^	MOSPSPPP
Tcomma detail and detail comma #exact	PPNPSPPP
Tcomma detail and detail() ^ ^	UPMPNPPP
Tcomma detail colon #exact ^ ^	OOUPMPPP
Tcomma detail comma chatter  a	OPSPNPPP
Tcomma detail comma detail comma #exact	PPUPLPPP
Tcomma detail with chatter ^ ^	QPVPJPPP
Tcomma detail with food() ^ ^	NOPPSPPP
Tcomma detail with food(-  food-)	SPKPSPPP
Tcomma detail(-  detail--  food-)	PVMPNPPP
Tcomma detail(-  food-)  #exact	PXMPLPPP
Tcomma detail(-  food-)  #w1	PMTPPPPP
Tcomma detail(-  food-)  chatter	OIZPOPPP
Tcomma detail(-  food-) and aunit	PTLPPPPP
Tcomma detail(-  food-) and food()	PMUPOPPP
Tcomma detail(-  food-) comma detail	PGUPTPPP
Tcomma detail(-  food-) comma detail(-	PZIPNPPP
Tcomma detail(-  food-) comma food()	PUOPMPPP
Tcomma detail(-  food-) comma food(-	PYJPOPPP
Tcomma detail(-  food-) with food()	SFVPQPPP
Tcomma detail(-  food--  food-)	PXOPKPPP
Tcomma food()  #exact comma chatter(-	PROPPPPP
Tcomma food()  #exact comma detail(-	PUKPPPPP
Tcomma food()  #exact comma food(-	PXKPNPPP
Tcomma food()  #exact comma unknown3	PVKPOPPP
Tcomma food()  #unit ^ ^	OVKPPPPP
Tcomma food()  #w1 ^ ^	QLUPOPPP
Tcomma food()  chatter  food()	UONPOPPP
Tcomma food()  chatter  food(-	VKPPOPPP
Tcomma food()  chatter with food()	NI^PLPPP
Tcomma food()  detail ^ ^	PMSPPPPP
Tcomma food()  detail comma #exact	PLNPVPPP
Tcomma food()  detail with food()	PH\\PLPPP
Tcomma food()  detail(-  food-)	NKWPPPPP
Tcomma food()  food()  chatter	ONSPPPPP
Tcomma food()  food()  food()	OOSPPPPP
Tcomma food()  unknown2  food()	UKOPPPPP
Tcomma food() and detail  food()	PSNPPPPP
Tcomma food() and food()  food1	PMUPNPPP
Tcomma food() and food() ^ ^	NXPPLPPP
Tcomma food() and food() comma detail	PMLPWPPP
Tcomma food() and food() with food()	PKXPNPPP
Tcomma food() and food2 comma detail	PMKPXPPP
Tcomma food() comma #exact  food(-	PVOPLPPP
Tcomma food() comma #exact ^ ^	PHTPUPPP
Tcomma food() comma chatter  chatter	OMXPLPPP
Tcomma food() comma chatter(-  food-)	PVMPMPPP
Tcomma food() comma detail(-  food-)	PXLPMPPP
Tcomma food() comma detail(-  food--	PWKPOPPP
Tcomma food() comma food() ^ ^	QUPPKPPP
Tcomma food() comma food() comma food(-	PXLPMPPP
Tcomma food() comma food(-  food-)	O\\KOLPPP
Tcomma food() comma food(-  food--	PYIPOPPP
Tcomma food() with food() and food()	PJXPNPPP
Tcomma food() with food() comma food()	PNNPTPPP
Tcomma food() with food(-  food-)	NNSPRPPP
Tcomma food() with measure ^ ^	OXIPPPPP
Tcomma food(-  chatter--  food-)	PVLPNPPP
Tcomma food(-  detail--  food-)	PUNPMPPP
Tcomma food(-  food-)  #exact	PYLPLPPP
Tcomma food(-  food-)  #w1	PJVPPPPP
Tcomma food(-  food-)  chatter	SHWPPPPP
Tcomma food(-  food-)  detail	PMSPPPPP
Tcomma food(-  food-)  food()	SITPPPPP
Tcomma food(-  food-) ^ ^	OTMQQOOP
Tcomma food(-  food-) and food()	PH[POPPP
Tcomma food(-  food-) comma chatter(-	PTMPOPPP
Tcomma food(-  food-) comma detail(-	P[GPNPPP
Tcomma food(-  food-) comma food()	P\\KPKPPP
Tcomma food(-  food-) comma food(-	ObDOLPPO
Tcomma food(-  food-) comma food3	PMOPTPPP
Tcomma food(-  food-) comma unknown1	PJQPTPPP
Tcomma food(-  food-) comma unknown3	PWJPOPPP
Tcomma food(-  food-) with a	OKWPPPPP
Tcomma food(-  food-) with detail	PKSPRPPP
Tcomma food(-  food-) with food()	PJVPPPPP
Tcomma food(-  food-) with food(-	PKVPPPPP
Tcomma food(-  food-) with measure	PWIPPPPP
Tcomma food(-  food--  food-)	PXMPMPPP
Tcomma food(- and food--  food-)	PYKPMPPP
Tcomma food2  food() and food()	OPLPUPPP
Tcomma food2  food2 and food()	NPUPNPPP
Tcomma food2 ^ ^ ^ ^	MOTPQPPP
Tcomma food3  food()  food()	ROLPSPPP
Tcomma food3  food() ^ ^	UNOPOPPP
Tcomma food3 ^ ^ ^ ^	NNPPVPPP
Tcomma food3 and food(-  food-)	PSLPRPPP
Tcomma measure  chatter  chatter	UPOPPOOP
Tcomma measure  chatter ^ ^	LPTPNPRP
Tcomma measure  chatter comma chatter	MPNPPPVP
Tcomma measure  food() ^ ^	RNMPNYNN
Tcomma measure  food() comma food(-	OPNPOVOO
Tcomma measure  food(-  food-)	QOMPNXON
Tcomma measure  food2 ^ ^	NPRPUNOO
Tcomma measure  measure ^ ^	MPNPPLPY
Tcomma unknown1  chatter  chatter	WPPPKPPP
Tcomma unknown1  chatter  detail	KPPPVPPP
Tcomma unknown1  food() comma #exact	LPPPTPPP
Tcomma unknown1  unknown2 ^ ^	UPPPKPPP
Tcomma unknown2  detail ^ ^	JPWPPPPP
Tcomma unknown2  unknown1 ^ ^	VPLPOPPP
Tcomma unknown2  unknown2 ^ ^	KPUPPPPP
Tcomma unknown2  unknown3 ^ ^	VPKPOPPP
Tcomma unknown2 ^ ^ ^ ^	NOUPOPPP
Tcomma unknown3 ^ ^ ^ ^	LRSPNPPP
Tcomma unknown3 comma detail(-  food-)	NTOPPPPP
Tcomma unknown3 comma food(-  food-)	LYMPOPPP
Tline #02  food() ^ ^	NPPPPTOP
Tline #02 stop food()  #exact	UPPPONOP
Tline detail  food() ^ ^	OUNPMPPP
Tline detail() ^ ^ ^ ^	OSOPOPPP
Tline detail(-  food-)  #exact	PTOPOPPP
Tline food()  food() ^ ^	PSKPSPPP
Tline food() ^ ^ ^ ^	OTPPNPPP
Tline food() line food() line food()	PLUPPPPP
Tline food() line food(-  food-)	PXKPOPPP
Tline food(-  food-)  #exact	PVMPOPPP
Tline food(-  food-) line food(-	PUMPOPPP
Tline measure  food() ^ ^	NOOPPWOO
Tline unknown3 ^ ^ ^ ^	LUPPPPPP
Tstop #exact  food(-  food-)	PPPPPULP
Tstop #w1  chatter ^ ^	KPPPPNWP
Tstop #w2  chatter ^ ^	NPPPPOUP
Tstop a  chatter  food()	MPPPPUOP
Tstop a  food(-  food-)	MPPPPSPP
Tstop detail(-  food-)  #exact	PTOPOPPP
Tstop food() ^ ^ ^ ^	NULPRPPP
Tstop food() stop food(-  food-)	PXKPMPPP
Tstop food(-  food-)  #exact	PUNPNPPP
Tstop food(-  food-) ^ ^	PUKPPPPP
Tstop food(-  food-) comma detail(-	PIWPPPPP
Tstop food(-  food-) stop detail(-	PVMPNPPP
Twith #02  food() ^ ^	NPPPPSPP
Twith #02  unknown3 ^ ^	TPPPPLPP
Twith #unit ^ ^ ^ ^	UPPPPRLN
Twith #w2  food() ^ ^	POOPPSOP
Twith a  chatter  chatter	UPPPOLPP
Twith a  food()  food1	WPPPOJPP
Twith a  food() ^ ^	IPPPSUPP
Twith a  food() and food()	LPPPPTPP
Twith a  food() comma food()	LPPPPUPP
Twith a  food() with chatter	VPPPPKPP
Twith a  food2  food()	XPPPPHPP
Twith a  food3  food()	JPPPMXPP
Twith a  unknown1  food()	VPPPPKPP
Twith aunit  chatter  detail	KPPPPUPP
Twith aunit  food() and a	IPPPPWPP
Twith aunit  food(-  food-)	MOOOOVOO
Twith aunit ^ ^ ^ ^	TPPPSMNP
Twith chatter  chatter ^ ^	WOMPMPPP
Twith chatter  food()  chatter	NPPPRPPP
Twith chatter  food() ^ ^	JPRPUPPP
Twith chatter ^ ^ ^ ^	VNROMPOO
Twith chatter comma food(-  food-)	TONPOPPP
Twith chatter(-  food-) and food()	PSPOOPPP
Twith detail  detail  food()	POLPVPPP
Twith detail  detail()  food()	PMOPUPPP
Twith detail  food()  food()	OF\`PLPPP
Twith detail  food() and #02	SPMPPPPP
Twith detail  food() and a	KZLPPPPP
Twith detail  food() and food()	PJZPMPPP
Twith detail  food() and food(-	OUNPOPPP
Twith detail  food() comma food()	NH]PNOPP
Twith detail  food() comma measure	PPMPTPPP
Twith detail() and a  food(-	PUNPNOPP
Twith detail(-  food-)  chatter	PPMPTPPP
Twith detail(-  food-)  food()	PJWPOPPP
Twith detail(-  food-)  food2	PJVPPPPP
Twith detail(-  food-) and a	PTMPOPPP
Twith detail(-  food-) and detail	PVKPOPPP
Twith detail(-  food-) and food(-	PVJPPPPP
Twith detail(-  food-) comma chatter	PXIPQPPP
Twith detail(-  food-) comma food()	PLWPNPPP
Twith detail(-  food-) comma food(-	PLTPPPPP
Twith detail(-  food-) comma unknown1	PSKPQPPP
Twith detail(-  food-) with a	PLUPPPPP
Twith detail(-  food-) with food()	PMUPOPPP
Twith detail(-  food--  food-)	PUNPOPPP
Twith food()  #exact ^ ^	OKWPOPPP
Twith food()  chatter  a	ONUPMPPP
Twith food()  chatter  chatter	OZIPPPPP
Twith food()  chatter  food()	OVKPPPPP
Twith food()  chatter  unknown1	USJPOPPP
Twith food()  chatter  unknown3	UOMPOPPP
Twith food()  chatter(-  food-)	PULPOPPP
Twith food()  detail  food()	OMTPOPPP
Twith food()  food()  food()	ODbPLPPP
Twith food()  food()  food(-	PJXPOPPP
Twith food()  food()  food3	PMTPPPPP
Twith food()  food()  unknown1	PLWPMPPP
Twith food()  food() ^ ^	NWJPQPPP
Twith food()  food() and a	PVJPPPPP
Twith food()  food() and aunit	PWJPPPPP
Twith food()  food() and detail	PULPPPPP
Twith food()  food() comma #exact	PLOPVPPP
Twith food()  food() with unknown3	PVJPPPPP
Twith food()  food(-  food-)	PSNPOPPP
Twith food()  food1 ^ ^	SJVPMPPP
Twith food()  food2 ^ ^	TOOPOPPP
Twith food()  measure ^ ^	RTLPOPPP
Twith food()  unknown2 ^ ^	WNLPPPPP
Twith food() and #02  food()	OWKPOPPP
Twith food() and a  detail(-	PWKPNPPP
Twith food() and a  food(-	PYIPNPPP
Twith food() and aunit  food(-	PUKPPPPP
Twith food() and chatter  chatter	VPLPOPPP
Twith food() and detail  detail()	PNOPSPPP
Twith food() and detail(-  food--	PRNPPPPP
Twith food() and food()  chatter	QJWPNPPP
Twith food() and food()  detail	PIXPOPPP
Twith food() and food()  food1	PLUPPPPP
Twith food() and food()  food2	PORPOPPP
Twith food() and food() ^ ^	OUQPMOPP
Twith food() and food() comma #02	PNRPPPPP
Twith food() and food() comma chatter	OKSPSPPP
Twith food() and food() line #exact	POVPLPPP
Twith food() and food() with a	PLTPPPPP
Twith food() and food() with chatter	OHYPOPPP
Twith food() and food() with food()	PJUPQPPP
Twith food() and food(-  food-)	OTPPNPPP
Twith food() and food2 ^ ^	VMOPNPPP
Twith food() and food3 ^ ^	YGQPOPPP
Twith food() and measure() ^ ^	PVKPPPPP
Twith food() comma #exact ^ ^	PLGP\\PPP
Twith food() comma #unit  food()	UOMPOPPP
Twith food() comma chatter  chatter	OSIPVOPP
Twith food() comma detail  chatter	PNLPVPPP
Twith food() comma detail  food()	PNWPLPPP
Twith food() comma detail  food2	PPMPSPPP
Twith food() comma detail ^ ^	OMQPTPPP
Twith food() comma detail comma #exact	PMNPUPPP
Twith food() comma food()  detail	POLPUPPP
Twith food() comma food()  food()	PMUPMPPP
Twith food() comma food() ^ ^	PPKPUPPP
Twith food() comma food() and #exact	PMTPOPPP
Twith food() comma food() and food()	OK\\OKOPO
Twith food() comma food() and food(-	PLVPNPPP
Twith food() comma food() comma detail	PMOPUPPP
Twith food() comma food() comma food()	OKTPRPPP
Twith food() comma food() comma food(-	PNSPOPPP
Twith food() comma food(-  food-)	POVPLPPP
Twith food() comma unknown1  chatter	PSLPRPPP
Twith food() comma unknown1  food()	PUMPNPPP
Twith food() line a  food()	OTLPRPPP
Twith food() stop a  chatter	PSNPOPPP
Twith food() with food() and food(-	PKRPSPPP
Twith food() with food(-  food-)	PUJPRPPP
Twith food() with measure ^ ^	PSMPPPPP
Twith food(-  food-)  chatter	OPVOMOOO
Twith food(-  food-)  detail	PKXPNPPP
Twith food(-  food-)  food()	PEZPRPPP
Twith food(-  food-) and #unit	PTLPPPPP
Twith food(-  food-) and a	OWLPOPPP
Twith food(-  food-) and detail()	PNSPPPPP
Twith food(-  food-) and detail(-	PYJPNPPP
Twith food(-  food-) and food()	PNVPNPPP
Twith food(-  food-) and food(-	PTMPOPPP
Twith food(-  food-) and food2	PVJPPPPP
Twith food(-  food-) and food3	PLUPOPPP
Twith food(-  food-) comma #exact	PKPPUPPP
Twith food(-  food-) comma detail	PJOPXPPP
Twith food(-  food-) comma food()	PE\\PPPPP
Twith food(-  food-) comma food(-	PKUPPPPP
Twith food(-  food-) with measure	PTMPPPPP
Twith food(-  food-) with unknown3	PQOPPPPP
Twith food(-  food--  food-)	OUNPOPPP
Twith food(-  food-- and food-)	SLQPPPPP
Twith food(- and food-) ^ ^	OQSPNPPP
Twith food-)  #exact ^ ^	PNPPSPPP
Twith food-)  #exact line food(-	PMMPVPPP
Twith food-) and detail(-  food-)	PTOPMPPP
Twith food-) and food()  chatter	PSOPMPPP
Twith food-) and food()  food()	PTOPNPPP
Twith food-) and food() ^ ^	PURPIPPP
Twith food--  food-)  #exact	PMNPVPPP
Twith food--  food-) comma #exact	PMPPTPPP
Twith food2  chatter  chatter	QTLPPPPP
Twith food2  food()  food()	PKXPNPPP
Twith food2  food() ^ ^	JP\\PLPPP
Twith food2  food() comma #exact	PPMPTPPP
Twith food2 and food(-  food-)	PPMPTPPP
Twith food2 comma food() and food()	NOUPNPPP
Twith food2 with chatter  food()	OPUPLPPP
Twith food3  chatter ^ ^	UNNPOPPP
Twith food3  food()  food()	PKVPPPPP
Twith food3  food() ^ ^	MXMPOPPP
Twith food3  unknown2 ^ ^	SONPPPPP
Twith food3 and food() ^ ^	NQRPOPPP
Twith food3 and food(-  food-)	OLVPOPPP
Twith food3 comma food(-  food-)	NOVPOPPP
Twith measure  food()  food()	MPVPPNPP
Twith measure  food() ^ ^	MORPOUOO
Twith measure ^ ^ ^ ^	ZOOPNONN
Twith unknown1  chatter  food()	MPPPTPPP
Twith unknown2 ^ ^ ^ ^	TNNPRPOP
Twith unknown3  food() ^ ^	LUQPOPPP
Twith unknown3 and food() ^ ^	KRUPPPPP
Twith unknown3 and food() with chatter	OMSPPPPP
Twith unknown3 and food(-  food-)	NXKPPPPP
Twith unknown3 comma food() and food()	NNUPPPPP
U #0.02  banana	MOPPPUPP
U #0.02  k	LOPPOOPW
U #0.02  star	XMPPNOPP
U #0/00  avocado	OPPPOUOP
U #0/00  full	OSTPOMNP
U #0/00 ^ ^	NOOOOOTR
U #01  am	UPPPPNMP
U #01  donne	KPPPPOVP
U #01  from	NPPPPOSP
U #01  go	NPPPPUNP
U #01  hour	VPPPPPKP
U #01  hr	VPPPPNMP
U #01  nest	PPPPPLTP
U #01  olive	PPPPPLTP
U #01  oyster	UPPPPKPP
U #01  pm	WPPPPKNP
U #01  roll	PPPPPHYP
U #01  roti	PPPPPULP
U #01  samosa	PPPPPTLP
U #01  st	YPPPPGPP
U #01  tortilla	PPPPPTLP
U #01 ^ ^	OPPPPNRQ
U #01 with morning	UPPPPNLP
U #01size ^ ^	OPPPONTP
U #02  #0.003	MPPPPPTP
U #02  #02	MPPPOOVP
U #02  after	KPPPPUPP
U #02  apricot	PPPPPSMP
U #02  at	PPPPPNSP
U #02  banana	WPPPPIPP
U #02  boiled	MPPPPUNP
U #02  butter	PPPPPTLP
U #02  chapati	PPPPPVJP
U #02  cheese	OXPPPJPP
U #02  chutney	PPPPPMSP
U #02  crab	PPPPPUKP
U #02  date	SPPPPMPP
U #02  day	WPPPPMLP
U #02  egg	KXPPOPNP
U #02  euro	WPPPPLMP
U #02  for	WPPPONNP
U #02  fried	OPPPPTMP
U #02  good	JPPPPVPP
U #02  gyul	KPPPPUPP
U #02  his	LPPPPTPP
U #02  hr	UPPPONNP
U #02  ingredient	PWPPPIPP
U #02  k	QPPPPKPT
U #02  kueh	PPPPPULP
U #02  latte	UPPPPKPP
U #02  mile	UPPPPNNP
U #02  min	WSPPNKNP
U #02  minute	OPPPVPKP
U #02  more	UPPPPJQP
U #02  nd	XPPPPIOP
U #02  o	VPPPOLOP
U #02  orange	PPPPPMTP
U #02  parle	MPPPPTPP
U #02  party	SPPPPSKP
U #02  pm	ZPPPOLKP
U #02  rasher	OPPPPKWP
U #02  rd	SPPPPMPP
U #02  roll	PPPPPJWP
U #02  roti	OPPPOXJP
U #02  rotli	PPPPOVLP
U #02  sausage	NPPPPVMP
U #02  set	TOPPPNPP
U #02  spicy	OPPPWRHP
U #02  star	UPPPPNMP
U #02  sweet	PPPPOLUP
U #02  th	VPPPPLOP
U #02  tuna	LPPPPTPP
U #02  ula	LPPPPRSP
U #02  walnut	PPPPPULP
U #02  week	TPPPPLPP
U #02  white	KPPPPUPP
U #02 colon #04	URPPOMMP
U #03  #03	MSPPPMSP
U #03  am	UNPPPNPP
U #03  britannia	MPPPPTPP
U #03  dpo	VPPPPNLP
U #03  gyoza	PPPPPSNP
U #03  his	LOPPPUPP
U #03  hour	KWPPPNPP
U #03  hrs	VPPPPOKP
U #03  inch	NUPPPMPP
U #03  k	TPPPPONP
U #03  min	WPPPPLNP
U #03  pm	VOPPPMNP
U #03  popcorn	TPPPPMPP
U #03  ritz	MPPPPTPP
U #03  soaked	MPPPOTPP
U #03  th	TRPPPJPP
U #03  week	ROPPPOPP
U #03  寸	MPPPPOUP
U #03 colon #04	UPPPPLOP
U #04  bean	MVPPPMPP
U #04  cha	KSPPTOOP
U #04  cm	IPPPOPXP
U #04  crayfish	LOPPPTPP
U #04  day	NQPPTNOP
U #04  degree	UNPPPNPP
U #04  grain	LVPPQNPP
U #04  h	WOPPPLNP
U #04  hour	NTOPOOPP
U #04  ish	LOPPORTP
U #04  min	XOPPNNOP
U #04  pistachio	MOPPPTPP
U #04  sugar	MPVPNPOP
U #04  tea	LWPPPMPP
U #04  week	SOPPPNPP
U #05  degree	JTTPOPOP
U #05  rice	NPPPNPUP
U #05  sec	TOPPOOOO
U #05  キロ	MPPPPPPT
U #05  千焦	KPPPPPPU
U #exact  #03	SPPPPKRP
U #exact  broccoli	OPPPPNSP
U #exact  chicken	NPPPPUNP
U #exact  chocolate	PPPPSRKP
U #exact  down	VPPPPLNP
U #exact  dry	MPPPONVP
U #exact  egg	SPPPPJTP
U #exact  hummus	PPPPPTLP
U #exact  potato	OPPPPTMP
U #exact  protein	\\PPPUHHP
U #exact  raw	LPPPPTRP
U #exact  salad	PPPPPMSP
U #exact  serving	LPPPPUPP
U #exact  strawberry	SPPPPKRP
U #exact  sugar	XPPPRKLP
U #exact  thi	TPPPPLPP
U #exact  total	OPPPPOMU
U #exact  tuna	SPPPPJTP
U #unit  #03	RPPPPMQP
U #unit  #04	UPPPPNNP
U #unit  #exactg	OOPPPMVP
U #unit  altogether	NPPPPNOV
U #unit  at	PSOPOKTO
U #unit  blanched	PPPPPLTP
U #unit  boiled	PPPPPLUP
U #unit  brown	PPPPPUKP
U #unit  chicken	PSPPPRKP
U #unit  combo	PPPPUPLP
U #unit  corn	PPPPPYHP
U #unit  cucumber	PPPPPMSP
U #unit  egg	PPPPPSMP
U #unit  extra	PPTPPPLP
U #unit  iced	PSTPPKNP
U #unit  no	PPSPOLSO
U #unit  rice	PPPPPVLP
U #unit  sea	PWPPPHPP
U #unit  sourdough	PPPPPSMP
U #unit  人	VPPPPPJP
U #unit ^ ^	QOPPNNQS
U #w0  avocado	NPOPOVNP
U #w0  banana	OPOPOVMP
U #w0  for	RPPPPNOR
U #w0  full	QSPPPLPP
U #w0  hour	UPPPPKPP
U #w0  it	LPPPPPVO
U #w0  lemonade	VPOPPLPP
U #w0  masak	PPPPVNMP
U #w0  milk	VPOPPLPP
U #w0  past	UPPPPLPP
U #w0  price	VPOPPOLP
U #w0  rice	OQZPOMJO
U #w0  romaine	OPPPPMTP
U #w0  strength	OSTPPMMP
U #w0  time	UPPPPMOP
U #w0 stop #w0two	TPPPPPNO
U #w1  at	KPPPPPUP
U #w1  energy	NPPPSMRP
U #w1  more	SPPPPMPP
U #w1  steamed	MPPPPUOP
U #w1  分	OPWPONMP
U #w2  at	NOPPOPTP
U #w2  cheese	PXPPPHPP
U #w2  colour	PWPPPJPP
U #w2  crisp	MOPPPTPP
U #w2  egg	MTPPOROP
U #w2  energy	NOPPPLPW
U #w2  fresh	OWPPPJPP
U #w2  god	PTPPPLPP
U #w2  milk	PYPPOJOP
U #w2  pea	XPPPPHPP
U #w2  rassa	POPPUONP
U #w2  season	PTPPSJOP
U #w2  分	OOVPMNPP
U #w2  分之	NPPPPNUP
U #w2 comma no	UPPPPOMP
U #w2size  #w1	OPPPPOTP
U #w3  #w4	XOPPNMOP
U #w3  saltine	LPPPPUOP
U #w3  treasure	NVPPPLPP
U #w3  vegetable	OTPPQLPP
U #w5  grand	NMPPPUPP
U #w5  layer	NTPPPNPP
U a  after	LPPPPPTP
U a  alien	KPPPUPPP
U a  banana	JPPPPWPP
U a  cappuccino	KPPPPVOP
U a  chocolate	UPPPPKPP
U a  cortado	MPPPPSPP
U a  deep	KPPPPUPP
U a  digestive	LPPPPUOP
U a  egg	KPPPOWPP
U a  fluffy	KPPPPUPP
U a  frappuccino	TPPPPLPP
U a  free	KPPPPUPP
U a  hearty	KPPPPUPP
U a  hour	VPPPPKPP
U a  juicy	MPPPPSPP
U a  kitkat	LPPPPTPP
U a  la	OPPPTMPP
U a  lemon	VPPPPKPP
U a  light	UPPPPLOP
U a  lindor	MPPPPSOP
U a  margarita	LPPPPUPP
U a  muffin	VPPPPJPP
U a  normal	LPPPPPTP
U a  orange	KPPPPVOP
U a  quesadilla	TPPPPLPP
U a  quick	UPPPPKPP
U a  raspberry	UPPPPKPP
U a  real	SPPPPMPP
U a  red	TPPPPLPP
U a  samosa	KPPPPVPP
U a  scone	LPPPPTPP
U a  simple	SPPPPMPP
U a  single	IPPPPWPP
U a  snack	UPPPPLPP
U a  spinach	MPPPPTPP
U a  stroopwafel	LPPPPTPP
U a  towering	LPPPPTPP
U a  trifle	YPPPPGPP
U a  tuna	SPPPPMPP
U a  turkey	VPPPPJPP
U a  warm	KPPPPVPP
U a  yogurt	JPPPOXPP
U a ^ ^	MPPPROSP
U asize  baked	OPPPPRPP
U asize  treat	TPPPPMOP
U aunit  cake	XPPPPIPP
U aunit  tomato	NPPPOTOP
U aunit  vegetable	RTPPPKPP
U aunit  worm	SPPPPMPP
U aunit ^ ^	OPPPPNRS
U chatter  #05	VNPPLPPP
U chatter  #exactg	XNOOMOPP
U chatter  #exactml	HOSPVPPP
U chatter  #unitslice	TOPPNPPP
U chatter  #w2	UNPPNPPP
U chatter  a	SMPPPPPP
U chatter  baby	WKPPPPPP
U chatter  bagel	KVPPPPPP
U chatter  baked	NSPPPPPP
U chatter  bar	KQPPTPPP
U chatter  bean	TMPPOPPP
U chatter  berry	MPPPSPPP
U chatter  bibim	KQTPPPPP
U chatter  bowl	TLPPPPPP
U chatter  butter	MUPPNPPP
U chatter  carrot	UMPPNPPP
U chatter  cart	ROPPOPPP
U chatter  cherry	VNPPMPPP
U chatter  chili	JPVPPPPP
U chatter  cig	JVPPPPPP
U chatter  combo	KTPPQPPP
U chatter  cooked	XKOPMPPP
U chatter  dinner	RSPPLPPP
U chatter  drink	JSPPSPPP
U chatter  fat	IPPTSPPP
U chatter  from	POOPSPPP
U chatter  fry	RLOPRPPP
U chatter  iced	KUPPPPPP
U chatter  island	JVPPPPPP
U chatter  isnt	IWPPPPPP
U chatter  lowsugar	OPTPMPPP
U chatter  masala	LRPPRPPP
U chatter  melissa	LPPPTPPP
U chatter  mom	KPSPQPPP
U chatter  muffin	HVPPRPPP
U chatter  nonfat	JSPPTPPP
U chatter  origin	ITPPSPPP
U chatter  pear	LUPPPPPP
U chatter  piece	VKPPPPPP
U chatter  plate	MRPPRPPP
U chatter  pork	TQOPLPPP
U chatter  pot	JRPPTPPP
U chatter  prep	VPPPKPPP
U chatter  puerto	KPPPUPPP
U chatter  rava	LTPPPPPP
U chatter  ring	MSPPPPPP
U chatter  ripe	TMPPOPPP
U chatter  roasted	UKPPPPPP
U chatter  roll	JROPUPPP
U chatter  roti	KUPPPPPP
U chatter  sake	TMPPPPPP
U chatter  scoop	QSPPLPPP
U chatter  smoked	LTPPPPPP
U chatter  special	JUPPQPPP
U chatter  style	NPUPNPPP
U chatter  suam	MSPPPPPP
U chatter  thali	LTPPPPPP
U chatter  thi	SPPPMPPP
U chatter  to	NVPPMPPP
U chatter  town	HXPPPPPP
U chatter  trimming	LPWPMPPP
U chatter  vegetable	NTPPNPPP
U chatter  wall	LPPPTPPP
U chatter and a	LPPPUPPP
U chatter comma #exactg	NPPPRPPP
U chatter with #unittablespoon	SPPPMPPP
U chatter with milk	TPPPMPPP
U chatter()  milk	OVOPMPPP
U chatter(-  bean	PKUPPPPP
U chatter(-  box	WKOPOPPP
U chatter(-  breakfast	TLPPPPPP
U chatter(-  cha	WIPPPPPP
U chatter(-  cream	MOTRNPOP
U chatter(-  fashioned	SNPPPPPP
U chatter(-  potato	NUPPNPPP
U chatter(-  prep	ULPPPPPP
U chatter(-  roll	MWLPQPPP
U chatter(-  set	VMOPNPPP
U detail  #01	LOQPTPPP
U detail  #02	TOOPOPPP
U detail  #03	UOMPOPPP
U detail  #04	WJPPOPPP
U detail  #exactg	QG]PKPPP
U detail  #exactml	QOSPMPPP
U detail  #unitbowl	NOMPVPPP
U detail  #unitcup	MOTPOPPP
U detail  #w1	TNOPOPPP
U detail  a	UKPPPPPP
U detail  about	TOOPOPPP
U detail  after	LPPPUPPP
U detail  almond	IUNPUPPP
U detail  baba	QPPPPPPP
U detail  bagel	LPSPQPPP
U detail  banana	QMSPPOPP
U detail  battery	UKPPPPPP
U detail  bean	SKOPSPPP
U detail  boiled	KRTPOPPP
U detail  bread	SRLPOPPP
U detail  brown	KWNPPPPP
U detail  buffet	KUPPPPPP
U detail  bun	IOXPPPPP
U detail  cabbage	NWNPNPPP
U detail  candle	UKPPPPPP
U detail  cappuccino	UKPPQPPP
U detail  caramel	NOMPVPPP
U detail  carrot	RKSPPPPP
U detail  cauliflower	OMNPVPPP
U detail  chapati	TMPPPPPP
U detail  cheddar	LSNPSPPP
U detail  cheese	LTRPOPPP
U detail  chicken	OTHPVPPP
U detail  coconut	KRPPSPPP
U detail  corn	MUOPOPPP
U detail  curry	LTPPPPPP
U detail  date	OUNPNPPP
U detail  dinner	VLPPNPPP
U detail  dish	ISPPTPPP
U detail  double	OOMPUPPP
U detail  drink	MPOPTPPP
U detail  edamame	LUOPPPPP
U detail  energy	TLPPQPPP
U detail  fig	KUPPPPPP
U detail  firm	IURPPPPP
U detail  fresh	WJPPPPPP
U detail  from	[OMOJPPP
U detail  gazpacho	TLPPPPPP
U detail  gingerbread	KUPPPPPP
U detail  guacamole	TLPPPPPP
U detail  gum	JVPPPPPP
U detail  halibut	MSPPPPPP
U detail  hot	NNUPQPPP
U detail  ice	OOVPMPPP
U detail  into	UPOPMPPP
U detail  jambalaya	UKPPPPPP
U detail  juice	LPUPOPPP
U detail  large	NOSTLPPP
U detail  leaf	NSOPPPPP
U detail  lentil	JVPPPPPP
U detail  margarita	VLPPMPPP
U detail  meat	UKPPQPPP
U detail  microwave	KTPPQPPP
U detail  mozzarella	MVNPPPPP
U detail  muesli	MTPPPPPP
U detail  naan	PTMPPPPP
U detail  nothing	NNTPPPPP
U detail  nugget	ORMPSPPP
U detail  oat	KVNPQPPP
U detail  off	XJPPOPPP
U detail  onion	NTOPOPPP
U detail  out	VOLPPPPP
U detail  peach	OUOPNPPP
U detail  peanut	JWOPPPPP
U detail  pecan	RKSPPPPP
U detail  pizza	TMPPPPPP
U detail  plum	MRSPNPPP
U detail  popcorn	PNUPMPPP
U detail  pork	KQQPTPPP
U detail  potato	ZGPPOPPP
U detail  protein	KSSPOPPP
U detail  raisin	JWOPPPPP
U detail  red	MUOPPPPP
U detail  rice	OYLPMPPP
U detail  romcom	VJPPPPPP
U detail  salad	KSOPRPPP
U detail  salmon	NPOPTPPP
U detail  sandwich	OMLPXPPP
U detail  sauce	OMRPRPPP
U detail  sausage	UNNPPPPP
U detail  scallop	MTPPPPPP
U detail  shot	MSTPMPPP
U detail  skin	LUPPPPPP
U detail  snapple	OUOPNPPP
U detail  soba	NUMPPPPP
U detail  spinach	UKPPPPPP
U detail  strawberry	MPMPVPPP
U detail  sweet	NXMPMPPP
U detail  taco	KTNPRPPP
U detail  tea	NWOPLPPP
U detail  through	VOLPOPPP
U detail  toast	JWPPPPPP
U detail  tofu	QNNPTPPP
U detail  tomato	JSSPPPPP
U detail  up	YNMPMPPP
U detail  water	JRUPOPPP
U detail  watermelon	TLNPRPPP
U detail  weight	JOXPOPPP
U detail  whey	OOPPRPPP
U detail  whole	LPOPUPPP
U detail  wholemeal	WMNPOPPP
U detail  without	OOTPOPPP
U detail  yam	LTRPNPPP
U detail  zero	OPLPUPPP
U detail  奶	PULPPPPP
U detail  海带丝	NUNPOPPP
U detail  菜	OUNPOPPP
U detail  豆浆	PVLPOPPP
U detail  锅贴	KUPPPPPP
U detail and #02	SOQPNPPP
U detail comma #exactg	OORPPPPP
U detail comma mixed	MOOPUPPP
U detail with #exactg	SPMPPPPP
U detail with #unittablespoon	VPNPMPPP
U detail with a	KPSPRPPP
U detail with aloe	MPUPMPPP
U detail with aunithandful	NPVPLPPP
U detail with egg	UONPNPPP
U detail with extra	KPUPPPPP
U detail with soy	UPMPNPPP
U detail with white	TPNPOPPP
U detail()  stuffed	RNPPPPPP
U detail()  vegetable	PMPPSPPP
U detail() ^ ^	NSNOTPOO
U detail(-  brew	PVNPLPPP
U detail(-  cauliflower	PUNPNPPP
U detail(-  chicken	RKPOUPPP
U detail(-  chutney	PKWPNPPP
U detail(-  dinner	VJPPPPPP
U detail(-  espresso	PKUPPPPP
U detail(-  milo	PUPPKPPP
U detail(-  noodle	UINRRPPP
U detail(-  oat	QIOPXPPP
U detail(-  pork	PPMPTPPP
U detail(-  potato	QNQORPOP
U detail(-  rice	OSVPJOOO
U detail(-  salmon	SRLPPPPP
U detail(-  sauce	PSOQMPPP
U detail(-  stack	UKPPPPPP
U detail(-  toast	PSSPKPPP
U detail(-  yogurt	ONNPUPPP
U detail(- and sour	LXPPMPPP
U energy  #exactg	NOPPPOPV
U energy  browny	PPPPUPLP
U energy  burned	UPPPPNQM
U energy  for	OOPPPMPT
U energy  ready	OPPPPUPM
U energy  sandwich	OPPPPTPM
U energy  worth	OPPPPVPL
U energy ^ ^	OOOPNOSS
U energy stop a	TPPPPPPL
U food()  #01	KYOPOPPP
U food()  #02	KXNPOPPP
U food()  #04	LTNPSPPP
U food()  #exactg	LTQPQOOP
U food()  #unitbottle	OJOPWPPP
U food()  #unitbowl	OTOPOPPP
U food()  #unititem	MZNPLPPP
U food()  #unitpiece	OMLPXPPP
U food()  #unitplate	NJTPSPPP
U food()  #unitslice	MRQPPPPP
U food()  #unittablespoon	OVPPLPPP
U food()  #unitteaspoon	OXNPKPPP
U food()  #w0half	MTPPOPPP
U food()  #w1	LNVPPPPP
U food()  #x2	KRNPUPPP
U food()  9%	PPTPMPPP
U food()  after	PTOPMPPP
U food()  aioli	PUNPMPPP
U food()  almond	OONPUPPP
U food()  americano	PULPOPPP
U food()  are	UKPPPPPP
U food()  as	HURPPPPP
U food()  at	MTMOSPPP
U food()  avocado	OVNPMPPP
U food()  bacon	SPQPLPPP
U food()  bagel	PKOPVPPP
U food()  baguette	QJNPWPPP
U food()  ball	PLQPTPPP
U food()  balsamic	PUQPKPPP
U food()  banana	MURPMPPP
U food()  bar	PMOPTPPP
U food()  base	LNVPPPPP
U food()  basil	PPIPWPPP
U food()  bc	KSPRPPPP
U food()  bean	URMOMPPP
U food()  because	LQOTPPPP
U food()  before	JVPPOPPP
U food()  black	OVQPJPPP
U food()  boiled	PWNPLPPP
U food()  bok	PRPPNPPP
U food()  box	RJPPTPPP
U food()  bread	PLQPSPPP
U food()  break	ULPPPPPP
U food()  brew	POMPUPPP
U food()  brioch	SMNPRPPP
U food()  broccoli	PUNPNPPP
U food()  broth	PMUPNPPP
U food()  bun	OKOPWPPP
U food()  burger	PLNPWPPP
U food()  butter	VPNPLPPP
U food()  cake	OQLPUPPP
U food()  cardigan	UKPPPPPP
U food()  carrot	OVPPKPPP
U food()  cart	ULOPPPPP
U food()  casserole	OMOPUPPP
U food()  celery	PTPPLPPP
U food()  cheesecake	SKNPTPPP
U food()  chicken	MNSPRPPP
U food()  chili	PSSPKPPP
U food()  chocolate	PMTPOPPP
U food()  cold	SLOOSPPP
U food()  combo	LTPPPPPP
U food()  cooked	TIPPSPPP
U food()  counter	UKPPPPPP
U food()  cracker	OUPPMPPP
U food()  cranberry	POUPLPPP
U food()  crumble	TKMPUPPP
U food()  curry	MQMPUPPP
U food()  cutlet	PPTPMPPP
U food()  dal	MNUPPPPP
U food()  dinner	TNNPQPPP
U food()  dressed	SMPPPPPP
U food()  drink	PRLPRPPP
U food()  edamame	SOSPKPPP
U food()  egg	ONUPOPPP
U food()  eggplant	PRRPLPPP
U food()  energy	TKOPRPPP
U food()  english	PTPPLPPP
U food()  feta	OOOPSPPP
U food()  fig	PUOPKPPP
U food()  filled	IWPPPPPP
U food()  fillet	MSPPPPPP
U food()  fish	NQMPUPPP
U food()  fishcake	SKOPSPPP
U food()  flake	PMLPWPPP
U food()  flat	SLPPQPPP
U food()  flatmate	SMPPPPPP
U food()  flavored	OLXPMPPP
U food()  flecked	SMPPPPPP
U food()  focaccia	PSPPNPPP
U food()  fried	OSLPRPPP
U food()  from	NORPRPPP
U food()  fudge	PNVPLPPP
U food()  game	SMPPPPPP
U food()  garlic	OUNPNPPP
U food()  girl	UKPPPPPP
U food()  glazed	NOMPUPPP
U food()  gnocchi	PKPPUPPP
U food()  granola	QRRPKPPP
U food()  grape	PURPJPPP
U food()  gravy	OWOPKPPP
U food()  had	MUOPOPPP
U food()  hair	ULPPPPPP
U food()  ham	PLSPQPPP
U food()  home	LUPPOPPP
U food()  honey	PWMPLPPP
U food()  hummus	PYMPJPPP
U food()  iced	NMMPWPPP
U food()  is	RNPPPPPP
U food()  its	RNTPLPPP
U food()  jam	RRKPQPPP
U food()  junction	UOPPLPPP
U food()  kale	PUNPMPPP
U food()  kimbap	VKPPPPPP
U food()  kimchi	PVNPLPPP
U food()  la	UKPPPPPP
U food()  lane	VONPMPPP
U food()  late	MTSPLPPP
U food()  lettuce	NSSPLPPP
U food()  level	TLRPMPPP
U food()  like	LVNPPPPP
U food()  lowsugar	PUMPNPPP
U food()  mash	PTOPMPPP
U food()  mayonnaise	QTNPMPPP
U food()  meal	OSSPKPPP
U food()  mein	XHPPPPPP
U food()  meringue	JUQPPPPP
U food()  mini	PLNPWPPP
U food()  mint	OTOPMPPP
U food()  mode	TNOPPPPP
U food()  msw	TLPPPPPP
U food()  mushroom	PLUPOPPP
U food()  nasi	PLMPXPPP
U food()  needed	VJPPPPPP
U food()  new	NWNPLPPP
U food()  night	XJPPOPPP
U food()  no	LPOTQPPP
U food()  nori	POTPMPPP
U food()  not	SOLOSPPP
U food()  oatmeal	PLNPVPPP
U food()  off	JVPPPPPP
U food()  olive	RWQPGPPP
U food()  only	JQUPPPPP
U food()  oolong	PUKPPPPP
U food()  out	RNPPPPPP
U food()  overnight	POOPRPPP
U food()  packet	KOSSPPPP
U food()  panini	PLNPWPPP
U food()  parsley	PMTPPPPP
U food()  passionfruit	PPTPLPPP
U food()  pasta	PKMPXPPP
U food()  patty	OLUPPPPP
U food()  pea	PVMPMPPP
U food()  pecan	PRSPKPPP
U food()  pepper	PQUPKPPP
U food()  pi	ULPPPPPP
U food()  pickle	PULPOPPP
U food()  pickled	PUPPKPPP
U food()  pita	OWPPJPPP
U food()  pizza	PKPPUPPP
U food()  point	ULPPPPPP
U food()  pork	LPWPMPPP
U food()  potato	PTSPJPPP
U food()  powder	NRNRPPPP
U food()  protein	OLMPXPPP
U food()  provolone	MSTPMPPP
U food()  quich	SKOPRPPP
U food()  quinoa	SPOPNPPP
U food()  red	PUMPNPPP
U food()  rice	OROPQPPP
U food()  rigatoni	PKPPUPPP
U food()  risotto	LQOPTPPP
U food()  roll	MMPPVPPP
U food()  romaine	PSRPKPPP
U food()  run	UKPPPPPP
U food()  salad	PNLPUPPP
U food()  salmon	SISPRPPP
U food()  salsa	OTPPLPPP
U food()  sandwich	LKNP[PPP
U food()  sauce	PPKPUPPP
U food()  sausage	ULMPSPPP
U food()  scone	KUPPPPPP
U food()  seaweed	PSMPPPPP
U food()  shaped	VJOPPPPP
U food()  shawarma	SKPPRPPP
U food()  shell	LNVPPPPP
U food()  shop	YNLPMPPP
U food()  shredded	PVNPLPPP
U food()  sized	VJPPPPPP
U food()  skipped	PSPPMPPP
U food()  slice	LVQPNPPP
U food()  small	OXMPMPPP
U food()  smoothy	NNNPVPPP
U food()  some	WNLPOPPP
U food()  soup	ONQPSPPP
U food()  spice	VJPPPPPP
U food()  sprout	PTOPMPPP
U food()  stick	JXPPNPPP
U food()  stirfry	PKNPXPPP
U food()  sub	PJOPXPPP
U food()  sugar	WIVPJPPP
U food()  sweet	SKSPPPPP
U food()  swiss	PSQPLPPP
U food()  tagliatelle	PJPPVPPP
U food()  tahini	SVKPLPPP
U food()  tamagoyaki	PRPPNPPP
U food()  tataki	OULPPPPP
U food()  tea	KQOPTPPP
U food()  teh	PNUPMPPP
U food()  thin	MVPPMPPP
U food()  toast	OIPPYPPP
U food()  toasty	NMOPVPPP
U food()  today	SIPTPPPP
U food()  tofu	PNTPOPPP
U food()  tomato	PRSPLPPP
U food()  tonight	VMPNPPPP
U food()  vegetable	QTPPKPPP
U food()  vibe	OPTPMPPP
U food()  vodka	PMLPWPPP
U food()  wafer	MTRPMPPP
U food()  watch	TMPPPPPP
U food()  water	XLPPMPPP
U food()  wheat	KQTPPPPP
U food()  which	LTPPPPPP
U food()  while	JWPPPPPP
U food()  wrap	PKMPXPPP
U food()  剩	WNLPOPPP
U food()  后	UKPPPPPP
U food()  虾滑	POVPKPPP
U food() ^ ^	PRPRPONO
U food() and #02	MQQPRPPP
U food() and #03	PTMPPPPP
U food() and #w2	NRPPPPPP
U food() and almond	PMTPOPPP
U food() and aunitglass	PTKPRPPP
U food() and aunithandful	MUOPPPPP
U food() and aunitside	ORLPTPPP
U food() and aunitspoonful	PTNPPPPP
U food() and avocado	OSKPSPPP
U food() and cheese	OPSPNPPP
U food() and cinnamon	OTMPPPPP
U food() and cucumber	MSQPOPPP
U food() and extra	PXIPPPPP
U food() and ginger	PKPPUPPP
U food() and golden	PMUPNPPP
U food() and had	RLSPPPPP
U food() and i	UKPPPPPP
U food() and latte	ORKPUPPP
U food() and maple	PPSPMPPP
U food() and milk	ONOPSPPP
U food() and orange	TOOPNPPP
U food() and passionfruit	POVPKPPP
U food() and pork	ONOPTPPP
U food() and some	NUNPPPPP
U food() and sour	PMPSQPPP
U food() and sprout	MOTPOPPP
U food() and stick	WJOPPPPP
U food() and sugar	OUNRLPPP
U food() colon #02	RMPPQPPP
U food() colon my	WIPPPPPP
U food() colon romaine	MSPPPPPP
U food() comma #exactg	PULPPPPP
U food() comma #exactml	NOSPPPPP
U food() comma #unittablespoon	PROPPPPP
U food() comma #w0half	PNTPMPPP
U food() comma a	TLOPPPPP
U food() comma carrot	PPUPKPPP
U food() comma chili	PPLPTPPP
U food() comma egg	OONPUPPP
U food() comma had	PPTOMPPP
U food() comma i	TNOOPPPP
U food() comma peanut	PQLPTPPP
U food() comma pepper	PPRPNPPP
U food() comma pork	ONVPNPPP
U food() comma roasted	NQRPOPPP
U food() comma salted	PPLPTPPP
U food() comma shrimp	PMPPTPPP
U food() comma sliced	NSPPPPPP
U food() comma small	PRKPTPPP
U food() comma vegetable	PNJPWPPP
U food() line #02	MROPRPPP
U food() line a	MSMSRPPP
U food() line lunch	PUPPKPPP
U food() stop #exactg	NUMPPPPP
U food() stop a	VONPOPPP
U food() stop extra	KVMPRPPP
U food() stop i	ORPOPPPP
U food() stop no	TKQPQPPP
U food() stop oatmeal	SNPOPPPP
U food() with #02	JXMPRPPP
U food() with #unitbasket	UNNPPPPP
U food() with #unitcup	OMVPNPPP
U food() with #unitslice	KQSPRPPP
U food() with a	NNUPPOPP
U food() with break	NRPPPPPP
U food() with cake	UMNPPPPP
U food() with duck	PNMPTPPP
U food() with jam	PTLPPPPP
U food() with lamb	LQTOPPPP
U food() with milk	LUPPPPPP
U food() with my	SMPPRPPP
U food() with nutella	MTPPPPPP
U food() with oven	ULPPOPPP
U food() with side	RTNPLPPP
U food() with sky	ULPPPPPP
U food() with thi	TLPPPPPP
U food(-  ayam	PVOPJPPP
U food(-  baked	VLNPPPPP
U food(-  belly	RNTPLPPP
U food(-  bowl	QHNPYPPP
U food(-  brisket	PPKPUPPP
U food(-  burger	MMPPWPPP
U food(-  butter	QLSOSPPP
U food(-  cake	QPJPVPPP
U food(-  candy	SKOPSPPP
U food(-  char	VLOPOPPP
U food(-  chawal	KUPPPPPP
U food(-  chicken	NMYPLPPP
U food(-  chutney	PWMPMPPP
U food(-  congee	PLPPUPPP
U food(-  covered	PKUPPPPP
U food(-  cream	PTRQJPPP
U food(-  curd	ULPPPPPP
U food(-  curry	OUNPOPPP
U food(-  dal	PUPPLPPP
U food(-  dough	RIRPRPPP
U food(-  duck	TLPPQPPP
U food(-  fry	OTLRNPPP
U food(-  hair	PMTPPPPP
U food(-  jerky	PUOPLPPP
U food(-  latte	ONOPTPPP
U food(-  miso	PWPPJPPP
U food(-  noodle	PKPPVPPP
U food(-  o	PVLPNPPP
U food(-  omelette	NMNPXPPP
U food(-  onion	PSPRKPPP
U food(-  over	PPJPVPPP
U food(-  pancake	NTNPOPPP
U food(-  patty	PMSPQPPP
U food(-  pepper	SKRPPPPP
U food(-  poh	PTOPMPPP
U food(-  roll	ULJPUPPP
U food(-  sabzi	PTPPLPPP
U food(-  sauce	PQPQOPPP
U food(-  seltzer	PMPPSPPP
U food(-  smoothy	PLNPVPPP
U food(-  star	VKOPPPPP
U food(-  tart	KTSPNPPP
U food(-  tempura	PXLPLPPP
U food(-  tender	PTLPPPPP
U food(-  tofu	OVOPMPPP
U food(-  tortilla	OMTPPPPP
U food(-  vegetable	PLWPMPPP
U food(-  wrap	RKSPQPPP
U food(-  zero	PTNPOPPP
U food(- and butter	UMOPPPPP
U food(- and pea	PVNPLPPP
U food(- and tonic	PQMPTPPP
U food(- with springwater	PJVPPPPP
U food-)  #exactg	QRMOSPOO
U food-)  broth	PPWPJPPP
U food-)  butter	POTPLPPP
U food-)  cabbage	PUOPLPPP
U food-)  carrot	PUOPLPPP
U food-)  flavored	PPTPLPPP
U food-)  green	PTPPMPPP
U food-)  honey	PTPPMPPP
U food-)  kimchi	PKOPVPPP
U food-)  pea	PUPPKPPP
U food-)  rice	PKOPWPPP
U food-)  vegetable	PSRPKPPP
U food-) with egg	NPYPIPPP
U food-- and pea	PVPPJPPP
U food-- and vinegar	PPUPKPPP
U food1  #03	VPPPKPPP
U food1  broth	NPTPNPPP
U food1  candy	ULPPPPPP
U food1  cooky	KWOPPPPP
U food1  fried	JVPPPPPP
U food1  ham	LWOPPPPP
U food1  lime	NPUPMPPP
U food1  loaf	OTNPOPPP
U food1  simmered	TLPPPPPP
U food1  thin	ULPPPPPP
U food1  to	UOPPLPPP
U food1  valley	KUPPPPPP
U food1  vanilla	KRSPPPPP
U food2  #02	VKOPRPPP
U food2  #exactg	LMSPUPPP
U food2  #unitcup	MSOPQPPP
U food2  #w1	KTSPNPPP
U food2  butter	MVNPOPPP
U food2  chocolate	JSSPPPPP
U food2  coconut	NUPPNPPP
U food2  coffee	OUPPMPPP
U food2  cooked	WMOPMPPP
U food2  cure	TPOPMPPP
U food2  dusted	RNPPPPPP
U food2  filled	KTOPROPP
U food2  focaccia	KUPPPPPP
U food2  free	NUPPMPPP
U food2  fried	YONPKPPP
U food2  from	MQOPSPPP
U food2  fry	OTPPMPPP
U food2  frylight	TLPPPPPP
U food2  grape	VJPPPPPP
U food2  kimchi	OWOPKPPP
U food2  lane	WPOPJPPP
U food2  meat	MSTPLPPP
U food2  mini	KUNPSPPP
U food2  no	ONOPUPPP
U food2  noodle	JTRPPPPP
U food2  only	MMXPNPPP
U food2  orange	JQUPPPPP
U food2  paella	KUPPPPPP
U food2  pizza	UKPPPPPP
U food2  pork	POKPVPPP
U food2  potato	KTNPSPPP
U food2  red	VJPPPPPP
U food2  rice	QPMPRPPP
U food2  sauce	OVOPLPPP
U food2  scented	UKPPPPPP
U food2  seed	NQSPOPPP
U food2  shake	LTPPPPPP
U food2  side	MVNPPPPP
U food2  soup	NSSPMPPP
U food2  tang	OPNPSPPP
U food2  up	WPMPMPPP
U food2  vanilla	KVOPQOPP
U food2  wheat	NTNPPPPP
U food2 and onion	LQTPNPPP
U food2 comma freshly	TNPPOPPP
U food2 with blanket	LSQPPPPP
U food2 with lime	UPNPNPPP
U food2 with potato	JRTPPPPP
U food2 with rice	LPTPPPPP
U food3  #exactg	MLTPSPPP
U food3  #exactml	OWPPJPPP
U food3  at	ONNPVPPP
U food3  bacon	WKNPPPPP
U food3  baguette	OOMPUPPP
U food3  cabbage	POUPLPPP
U food3  chaan	WOLPNPPP
U food3  chicken	KUJPWPPP
U food3  de	RMUPLPPP
U food3  energy	TLPPPPPP
U food3  fen	NPUPMPPP
U food3  had	WIPPPPPP
U food3  lei	KUPPPPPP
U food3  mate	NRPPPPPP
U food3  milanesa	VPPPKPPP
U food3  rice	UJLPTPPP
U food3  vide	POTPMPPP
U measure  #01	OPPPOLWP
U measure  #02	OOSPQNPP
U measure  #03	MURPRLOP
U measure  #04	VOPPPLPP
U measure  #unitbowl	PPPPOVMP
U measure  #w1	WPNPLNQP
U measure  almond	ONPPOUPP
U measure  apple	NSPPPPPP
U measure  bag	NPPPOQTO
U measure  bowl	LOOPLRTT
U measure  cake	PWPPPIPP
U measure  cheese	VOPPPKOP
U measure  chicken	POPPWNNO
U measure  chip	PPOPPVLP
U measure  coconut	PTPPPLPP
U measure  cup	OPNPOPVN
U measure  enchilada	UOPPPLPP
U measure  energy	VNPPQNMP
U measure  fish	SRPPPJPP
U measure  greek	VMPPPMPP
U measure  had	VPPPMOOP
U measure  halfsugar	PNPPMPTP
U measure  iced	MNPPTWLP
U measure  like	UNPPPNPP
U measure  milk	ONPPOVNP
U measure  no	RPOPLNUP
U measure  oat	MTSPPLPP
U measure  orange	MOPPPUPP
U measure  packet	MOPPPTPP
U measure  pan	LVPPPNPP
U measure  pepper	PUPPPKPP
U measure  plate	NOPPOOPT
U measure  popcorn	KPPPRUOP
U measure  pork	PLPPPTPP
U measure  potato	YQPPPGPP
U measure  quartersugar	PPNPMNWP
U measure  rice	PPOPOVKP
U measure  soup	QPOPWLNP
U measure  soy	ONOPSROP
U measure  sugarfree	PPPPNOUP
U measure  tea	TPPPPNNP
U measure  thing	LPPPOPVP
U measure  truth	MVPPPMPP
U measure  vanilla	OMOPURNP
U measure  white	PURPPIPP
U measure  wonton	PWPPPIPP
U measure  圆子	OPPPUOMP
U measure ^ ^	NOPPQNSQ
U measure and a	OOSPTOMO
U measure with a	NPPPMPUP
U milk(-  latte	NWOPNOPP
U milk(-  milk	ONMPXPOP
U seller  #02	TLPPPPPP
U seller  #03	TLPPPPPP
U seller  #unitpiece	SJPPSPPP
U seller  chicken	MRPPRPPP
U seller  had	UKPPPPPP
U seller  medium	ZFPPPPPP
U seller  small	UKPPPPPP
U seller(-  hot	UKPPPPPP
U unknown--  bun	XPOPIPPP
U unknown1  #01	JPPPWPPP
U unknown1  bowl	JSPPSPPP
U unknown1  bun	IPZPNPPP
U unknown1  cheese	VLOPNPPP
U unknown1  cone	KSPPRPPP
U unknown1  crust	LTPPPPPP
U unknown1  flour	LPPPTPPP
U unknown1  harvest	MTPPPPPP
U unknown1  sauce	VPPPKPPP
U unknown2  #exactg	JSPPSPPP
U unknown2  cracker	KVPPPPPP
U unknown2  from	UPOPLPPP
U unknown2  lemon	KRPPSPPP
U unknown2  seed	KSPPRPPP
U unknown2  smoothy	JVPPPPPP
U unknown2 and turf	MSPPPPPP
U unknown3  #01	VMPPNPPP
U unknown3  #02	YKPPMPPP
U unknown3  #03	WNMPOPPP
U unknown3  #04	YJOPNPPP
U unknown3  #exactg	IVOPSOPP
U unknown3  #exactkg	UKPPPPPP
U unknown3  #unitpack	MOMPXPPP
U unknown3  aka	LOOPVPPP
U unknown3  almond	MTPPPPPP
U unknown3  banana	WKOPOPPP
U unknown3  boiled	WIPPPPPP
U unknown3  bread	JSPPSPPP
U unknown3  cili	MUOPOPPP
U unknown3  congee	IUOPTPPP
U unknown3  cup	VJPPPPPP
U unknown3  doughnut	KUPPPPPP
U unknown3  egg	OMRPSPPP
U unknown3  energy	XHPPPPPP
U unknown3  fresh	KSPPRPPP
U unknown3  had	UKPPPPPP
U unknown3  head	LTPPPPPP
U unknown3  iced	KUPPQPPP
U unknown3  lemon	ULOPPPPP
U unknown3  mango	LVPPPPPP
U unknown3  martini	LTPPPPPP
U unknown3  nasi	UKPPPPPP
U unknown3  noodle	RSNPMPPP
U unknown3  nut	MUPPMPPP
U unknown3  oat	LTPPPPPP
U unknown3  oil	NNOVOPPP
U unknown3  queue	SMPPPPPP
U unknown3  rice	XMMOOPPP
U unknown3  salad	LNSPTPPP
U unknown3  sauce	KRQSOPPP
U unknown3  sausage	LVOPOPPP
U unknown3  say	SMPPPPPP
U unknown3  smoked	JVPPPPPP
U unknown3  soup	JWOPPPPP
U unknown3  spicy	OPUPLPPP
U unknown3  sugar	JOOSVPPP
U unknown3  味噌汁	OWOPJPPP
U unknown3  菜	KUNRPPPP
U unknown3 and #02	LSPPQPPP
U unknown3 and chocolate	UKPPPPPP
U unknown3 with #unitslice	LRNPTPPP
Uand a  episode	UPPPPLPP
Uand a  ting	MPPPPTPP
Uand a  walk	TPPPPLPP
Uand detail  carrot	OKSPTPPP
Uand detail  soy	OUPPMPPP
Uand detail  vegetable	JPOPVPPP
Uand detail(-  bean	PWNPMPPP
Uand detail(-  pepper	PJPPWPPP
Uand detail(-  rice	PULPQPPP
Uand detail(-  vegetable	PLRPSPPP
Uand food()  #exactg	PYLPKPPP
Uand food()  added	ORPSLPPP
Uand food()  at	OWSPIPPP
Uand food()  baguette	PKOPVPPP
Uand food()  croissant	PLPPTPPP
Uand food()  energy	PWQPIPPP
Uand food()  flatbread	PIPPWPPP
Uand food()  focaccia	PJPPVPPP
Uand food()  for	OWQPIPPP
Uand food()  no	STMPLPPP
Uand food()  pita	PKPPUPPP
Uand food()  roll	PKOPVPPP
Uand food()  sandwich	PMMPVPPP
Uand food()  sauce	PSSPJPPP
Uand food()  soup	PYMPKPPP
Uand food()  stew	PPLPTPPP
Uand food()  wrap	PMOPTPPP
Uand food() and a	PSPPNPPP
Uand food() comma homemade	PLOPUPPP
Uand food() with a	PIQPWPPP
Uand food(-  bagel	PMPPSPPP
Uand food(-  butter	PSOPOPPP
Uand food(-  cheese	PKSPTPPP
Uand food(-  cream	PJNSVPPP
Uand food(-  milk	PTOPMPPP
Uand food(-  rice	PUPPKPPP
Uand food(-  roll	PLPPTPPP
Uand food(-  toast	PVOPLPPP
Uand food--  sauce	PUPPKPPP
Uand unknown1  iced	MPPPSPPP
Uand unknown3 ^ ^	POUPMPPP
Ucolon #02  egg	OPPPPVLP
Ucolon #exact  dry	PPPPPLUP
Ucolon #exact  raw	PPPPPLTP
Ucolon detail  noodle	MPTPPPPP
Ucolon detail ^ ^	MPLPXPPP
Ucolon food()  is	TPLPPPPP
Ucolon food() and green	PPMPTPPP
Ucolon food(-  sauce	PVLPOPPP
Ucolon food2  rice	LNXPNPPP
Ucolon food3 stop #exactg	OPMPTPPP
Ucolon unknown3 ^ ^	PKVPPPPP
Ucomma #02  them	MPPPPPSP
Ucomma #exact ^ ^	NPOPOLVR
Ucomma #unit ^ ^	NOOPPMUS
Ucomma #unit comma i	OOPPPOTO
Ucomma #w0  avocado	OPOPPTOO
Ucomma #w0  coffee	VPPPPLOP
Ucomma #w0  lager	UPPPPMOP
Ucomma #w0 line #01	OPPPPOTO
Ucomma #w0 stop #w0half	OPPPPNOU
Ucomma #w1  crust	OPPPUNOP
Ucomma #w2 ^ ^	NOPPONRS
Ucomma asize  #w1	MPPPPNVP
Ucomma chatter  #exactg	UPNPNPPP
Ucomma chatter  a	WOMPOPPP
Ucomma chatter  chopped	LPUPOPPP
Ucomma chatter  cooked	NPMPUPPP
Ucomma chatter  dried	LPNPVPPP
Ucomma chatter  frozen	MPXPLPPP
Ucomma chatter  grain	MPNPVPPP
Ucomma chatter  into	NPTPNPPP
Ucomma chatter  made	MPMPVPPP
Ucomma chatter  restaurant	JPVPPPPP
Ucomma chatter  room	JPVPPPPP
Ucomma chatter  salted	MPNPVPPP
Ucomma chatter  sliced	LPVPNPPP
Ucomma chatter  was	TPOPOPPP
Ucomma chatter  whole	LPOPUPPP
Ucomma chatter with meat	KPPPUPPP
Ucomma chatter with rice	KPOPUPPP
Ucomma chatter with vegetable	JPOPVPPP
Ucomma detail  added	NPNPVPPP
Ucomma detail  chicken	SNQPNPPP
Ucomma detail  crust	PPKPVPPP
Ucomma detail  egg	JPVPPPPP
Ucomma detail  for	JPSPSPPP
Ucomma detail  from	UPQPKPPP
Ucomma detail  frozen	OPKPVPPP
Ucomma detail  meal	OPNPTPPP
Ucomma detail  meat	PPVPJPPP
Ucomma detail  not	OPRTLPPP
Ucomma detail  pork	NRSPMPPP
Ucomma detail  rice	OUMPPPPP
Ucomma detail  style	LPMPWPPP
Ucomma detail  thin	SPLPRPPP
Ucomma detail  up	SPOPNPPP
Ucomma detail ^ ^	MOSPSPPP
Ucomma detail and bottled	PPKPVPPP
Ucomma detail and simple	VPLPNPPP
Ucomma detail and sweet	UPMPNPPP
Ucomma detail colon #exactg	OOUPMPPP
Ucomma detail comma before	OPVPKPPP
Ucomma detail comma black	OPLPVPPP
Ucomma detail comma decaf	OPNPTPPP
Ucomma detail comma fat	PPLPUPPP
Ucomma detail comma raw	PPSPMPPP
Ucomma detail comma restaurant	PPMPTPPP
Ucomma detail comma which	OPKPWPPP
Ucomma detail with oil	NPPPSPPP
Ucomma detail(-  rice	PMOPUPPP
Ucomma detail(-  roasted	PLUPOPPP
Ucomma detail(-  wine	PMUPNPPP
Ucomma food()  #exactg	P\\IOLPPP
Ucomma food()  #unitslice	PTLPPPPP
Ucomma food()  #w1	PKWPOPPP
Ucomma food()  battered	PNSPOPPP
Ucomma food()  between	ONSPPPPP
Ucomma food()  crop	UPMPNPPP
Ucomma food()  energy	MUNPPPPP
Ucomma food()  filled	QKXPLPPP
Ucomma food()  flavored	PKSPSPPP
Ucomma food()  fried	PNSPOPPP
Ucomma food()  green	PMTPPPPP
Ucomma food()  had	YMJPPPPP
Ucomma food()  like	TMPPPPPP
Ucomma food()  over	RLSPOPPP
Ucomma food()  rice	PNSPOPPP
Ucomma food()  rolled	PLUPPPPP
Ucomma food()  was	YMMPNPPP
Ucomma food()  wrapped	ONWPMPPP
Ucomma food() and lemon	PMTPOPPP
Ucomma food() and potato	PRMPQPPP
Ucomma food() comma lime	UMOPPPPP
Ucomma food() with a	PLXPLPPP
Ucomma food() with bean	PPKPUPPP
Ucomma food() with side	QWIPOPPP
Ucomma food(-  ball	PLTPPPPP
Ucomma food(-  bone	PMOPTPPP
Ucomma food(-  bun	PMMPWPPP
Ucomma food(-  chip	PLWPNPPP
Ucomma food(-  finger	PLTPPPPP
Ucomma food(-  grey	PMSPPPPP
Ucomma food(-  iced	PVJPPPPP
Ucomma food(-  juice	PULPPPPP
Ucomma food(-  rice	SMPPPPPP
Ucomma food(-  sandwich	OUNPNPPP
Ucomma food(-  sauce	ONPPSPPP
Ucomma food2  kiss	UONPNPPP
Ucomma food2  removed	NPXPKPPP
Ucomma food2  rye	OPLPUPPP
Ucomma food2 ^ ^	MOTPQPPP
Ucomma food2 comma vegetable	OOMPVPPP
Ucomma food3 ^ ^	NNPPVPPP
Ucomma measure  bowl	QPOPOLTQ
Ucomma measure  crust	NOQPVNOO
Ucomma measure  size	MPOPPPUP
Ucomma unknown1  added	IPPPWPPP
Ucomma unknown1  dressing	MPOPTPPP
Ucomma unknown1  icing	LPPPTPPP
Ucomma unknown1  noodle	LPPPTPPP
Ucomma unknown1  sauce	KPPPUPPP
Ucomma unknown2  removed	LPTPPPPP
Ucomma unknown2 ^ ^	NOUPOPPP
Ucomma unknown3  #exactg	I[OPOPPP
Ucomma unknown3 ^ ^	LRSPNPPP
Uline detail() ^ ^	OSOPOPPP
Uline food()  #exactg	PSPPOPPP
Uline food() ^ ^	OTPPNPPP
Uline food() line #exactg	PXLPNPPP
Uline unknown3 ^ ^	LUPPPPPP
Ustop detail(-  chicken	PMOPTPPP
Ustop detail(-  rice	PWKPOPPP
Ustop food()  #exactg	P[LPJPPP
Ustop food() ^ ^	NULPRPPP
Ustop food(-  noodle	PJVPPPPP
Ustop unknown1  sauce	LPPPTPPP
Uwith #02  nd	RPPPPNPP
Uwith #unit ^ ^	UPPPPRLN
Uwith a  bagel	LPPPPSPP
Uwith a  biscuit	UPPPPLPP
Uwith a  bun	NPPPOSPP
Uwith a  crisp	LPPPPTPP
Uwith a  croissant	QPPPSLPP
Uwith a  egg	KPPPPVPP
Uwith a  english	UPPPPKPP
Uwith a  everything	KPPPVOPP
Uwith a  grain	VPPPPJPP
Uwith a  kaiser	NPPPMUPP
Uwith a  recruiter	SPPPPMPP
Uwith a  roll	OPPPTMPP
Uwith aunit  salt	VPPPPJPP
Uwith aunit ^ ^	TPPPSMNP
Uwith chatter  butter	JPSPTPPP
Uwith chatter ^ ^	VNROMPOO
Uwith chatter line #exactg	LPVPNPPP
Uwith chatter with sauce	MPNPUPPP
Uwith chatter(-  cream	PMOOWOPO
Uwith detail  beef	NLUPRPPP
Uwith detail  bun	OONPTPPP
Uwith detail  butter	OWLPNPPP
Uwith detail  cheese	ORLPSPPP
Uwith detail  chicken	PIYPNPPP
Uwith detail  creamy	POLPVPPP
Uwith detail  dressing	PPLPTPPP
Uwith detail  egg	VMNPOPPP
Uwith detail  pepper	NMVPOPPP
Uwith detail  pork	QKSPRPPP
Uwith detail  sauce	ORRPMPPP
Uwith detail  sesame	PMSPPPPP
Uwith detail  tofu	PMUPNPPP
Uwith detail  vegetable	PUKPPPPP
Uwith detail() and a	PUNPNOPP
Uwith detail(-  chocolate	PLWPNPPP
Uwith detail(-  chutney	PULPPPPP
Uwith detail(-  duck	PLUPPPPP
Uwith detail(-  egg	PTMPOPPP
Uwith detail(-  haddock	PNRPPPPP
Uwith detail(-  milk	PRLPSPPP
Uwith detail(-  potato	PTMPPPPP
Uwith detail(-  rice	PVLPOPPP
Uwith food()  #exactg	OMUPOPPP
Uwith food()  #w1	PULPPPPP
Uwith food()  added	NSLPSPPP
Uwith food()  after	OVMPOPPP
Uwith food()  at	PTMPOPPP
Uwith food()  baked	OKWPOPPP
Uwith food()  bean	PJVPPPPP
Uwith food()  carrot	PLUPPPPP
Uwith food()  dip	PVLPOPPP
Uwith food()  dipping	PVLPOPPP
Uwith food()  filling	OKWPOPPP
Uwith food()  from	VPLPNPPP
Uwith food()  hummus	PKUPPPPP
Uwith food()  inside	OJWPPPPP
Uwith food()  lane	VMNPOPPP
Uwith food()  sauce	ORIPVPPP
Uwith food()  scallion	PWJPOPPP
Uwith food()  slice	OTMPOPPP
Uwith food()  street	WNLPOPPP
Uwith food()  to	NXKPOPPP
Uwith food()  topping	NVLPPPPP
Uwith food() and #02	QVJPOPPP
Uwith food() and a	OZJPNPPP
Uwith food() and achaar	PRNPPPPP
Uwith food() and almond	PSMPPPPP
Uwith food() and bacon	PMSPPPPP
Uwith food() and banana	PLUPPPPP
Uwith food() and berry	PNSPOPPP
Uwith food() and brown	PUKPPPPP
Uwith food() and carrot	PJWPOPPP
Uwith food() and cauliflower	PKUPPPPP
Uwith food() and chamoy	PTLPPPPP
Uwith food() and cheese	OKRPUPPP
Uwith food() and egg	PF\\POPPP
Uwith food() and her	WLNPOPPP
Uwith food() and honey	PRLPSPPP
Uwith food() and i	MUNPPPPP
Uwith food() and maple	PSNPPPPP
Uwith food() and margarine	PMOPUPPP
Uwith food() and meat	PLPPTPPP
Uwith food() and milk	PNTPNPPP
Uwith food() and nut	POOPRPPP
Uwith food() and pesto	PUKPPPPP
Uwith food() and spinach	PUKPPPPP
Uwith food() and strawberry	PULPPPPP
Uwith food() and toast	PSMPPPPP
Uwith food() and tomato	PMUPOPPP
Uwith food() and vegetable	PKQPUPPP
Uwith food() and wedge	PTLPPPPP
Uwith food() and white	PMMPVPPP
Uwith food() and yogurt	PVJPOPPP
Uwith food() and zucchini	PLTPPPPP
Uwith food() comma #exactg	PLHP\\PPP
Uwith food() comma #w0half	PUPPLPPP
Uwith food() comma bacon	POSPNPPP
Uwith food() comma cheese	POGPZPPP
Uwith food() comma chocolate	PNMPTPPP
Uwith food() comma cucumber	PLTPPPPP
Uwith food() comma egg	PNUPNPPP
Uwith food() comma homemade	PMMPVPPP
Uwith food() comma i	PVMPNPPP
Uwith food() comma no	PTJPRPPP
Uwith food() comma rice	PMTPOPPP
Uwith food() comma stuffed	PPMPSPPP
Uwith food() comma which	PPLPUPPP
Uwith food() stop a	OUNPOPPP
Uwith food() with light	PRKPSPPP
Uwith food() with middle	OJXPOPPP
Uwith food() with side	PSMPPPPP
Uwith food() with top	NWMPNPPP
Uwith food(-  bread	PVKPPPPP
Uwith food(-  butter	PTNPOOPP
Uwith food(-  cake	PIXPOPPP
Uwith food(-  cheong	PMSPPPPP
Uwith food(-  chicken	PLTPPPPP
Uwith food(-  choy	PRNPPPPP
Uwith food(-  chutney	PWKPOPPP
Uwith food(-  cream	PXHPRPPP
Uwith food(-  curry	PVKPPPPP
Uwith food(-  dal	PJWPPPPP
Uwith food(-  dessert	PNOPTPPP
Uwith food(-  dip	PSMPPPPP
Uwith food(-  dressing	PRKPSPPP
Uwith food(-  egg	SKSPPPPP
Uwith food(-  flake	PKUPPPPP
Uwith food(-  floss	PUMPNPPP
Uwith food(-  glace	PKUPPPPP
Uwith food(-  icing	PMOPUPPP
Uwith food(-  impit	PLTPPPPP
Uwith food(-  juice	PNUPMPPP
Uwith food(-  mayonnaise	PIWPPPPP
Uwith food(-  milk	POTPNPPP
Uwith food(-  noodle	PMSPPPPP
Uwith food(-  poh	PIWPPPPP
Uwith food(-  pok	PLTPPPPP
Uwith food(-  pork	PKUPPPPP
Uwith food(-  rib	PVKPPPPP
Uwith food(-  ring	PSMPPPPP
Uwith food(-  salad	PROPPPPP
Uwith food(-  sua	PSMPPPPP
Uwith food(-  thigh	ONOPTPPP
Uwith food(-  tofu	PTLPPPPP
Uwith food(-  vera	PTLPPPPP
Uwith food(-  water	PKVPOPPP
Uwith food(- and onion	PMTPPPPP
Uwith food-)  #exactg	PINP\\PPP
Uwith food-) and a	PUNPMPPP
Uwith food-) and coleslaw	PRPPOPPP
Uwith food-) comma #exactg	PNNPVPPP
Uwith food2  bun	PPMPTPPP
Uwith food2  butter	NVLPPPPP
Uwith food2  milk	LOUPPPPP
Uwith food2 with all	OPUPLPPP
Uwith food3  bean	ONTPPPPP
Uwith food3  height	SONPPPPP
Uwith food3  sauce	OWLPOPPP
Uwith measure  apple	UPNPPONP
Uwith measure  rice	MORPPSPO
Uwith measure ^ ^	ZOOPNONN
Uwith unknown1  other	MPPPTPPP
Uwith unknown2 ^ ^	TNNPRPOP
Uwith unknown3  sugar	MWLPPPPP
Uwith unknown3 and shrimp	OMTPPPPP
V #0.02   kcal	LOPPOOPW
V #0.02  ^ ^	QMPPNVOP
V #0/00  ^ ^	QNOPNUPO
V #0/00 ^ ^ ^	NOOOOOTR
V #01   #03	KSPPPRPP
V #01   #w0half	PPPPPTLP
V #01   at	MPPPPVMP
V #01   ball	PPPPPULP
V #01   egg	PPPPPWJP
V #01   milk	PPPPPKUP
V #01   naan	PPPPPTLP
V #01   oil	PPPPPLTP
V #01   sake	PPPPPSNP
V #01  ^ ^	POQPPRNP
V #01  and #01	NPPPPOSP
V #01 ^ ^ ^	OPPPPNRQ
V #01size   #exactg	PPPPPLTP
V #01size ^ ^ ^	OPPPONTP
V #02   #01	PPPPOROP
V #02   #03	OOPPOOUP
V #02   #04	MPPPPQRP
V #02   #exactg	OOPPMMWP
V #02   ago	UPPPOOMP
V #02   at	KPPPOVPP
V #02   banana	TSPPPIQP
V #02   before	VPPPOPKP
V #02   carrot	MPPPPUNP
V #02   clock	VPPPOLOP
V #02   egg	LOPPOZLP
V #02   filled	LPPPPUPP
V #02   hot	PPPPUOLP
V #02   milk	OPPPSIUP
V #02   noodle	OTPPPJSP
V #02   nugget	PPPPOTMP
V #02   o	PPPPPKUP
V #02   omelette	PYPPPGPP
V #02   onion	MPPPPVNP
V #02   pizza	PXPPPHPP
V #02   roti	OPPPPYHP
V #02   sausage	OPPPPVLP
V #02   sorry	WPPPPIPP
V #02   squat	TPPPPLPP
V #02   wrap	UPPPPKPP
V #02  ^ ^	OOQPPTNP
V #02  and a	OPPPRRNP
V #02  comma #exactg	PPPPOLUP
V #02 colon ^ ^	MPPPTOOP
V #02 stop ^ ^	TPPPPOMP
V #03   #01	OPPPPUMP
V #03   #05	MPPPPTOP
V #03   chocolate	PTPPPLPP
V #03   energy	LVPPPNPP
V #03   flight	UOPPPMPP
V #03   fry	LOPPPUPP
V #03   meal	PWPPPIPP
V #03   no	LPPPOQTP
V #03  and #02	LPPPPUOP
V #03  and a	LPPPPTPP
V #04   #exactml	LTPPQOPP
V #04   aged	MUPPPOPP
V #04   ago	UPPPMPOP
V #04   cold	KVPPPOPP
V #04   pregnant	SOPPPNPP
V #04   rice	LVPPPNPP
V #04   soup	MVPPPMPP
V #04  ^ ^	INPPRYOP
V #05   #05	JPPPMVTP
V #05   kcal	IOPPPPPX
V #05  ^ ^	RNSPJRNS
V #exact   #exactg	WPPPMNOO
V #exact   #exactml	PPPPPULP
V #exact   egg	PPPPPLTP
V #exact   energy	XPPPPHPP
V #exact   milk	OPPPOTNP
V #exact   no	SPPPPJTO
V #exact   oil	PPPPPLTP
V #exact  with #exactg	OPPPPVLP
V #unit   #exactg	OOPPONUP
V #unit   #unitslice	PPPPPNRP
V #unit   bread	PPPPPVJP
V #unit   chicken	PUPPPPKP
V #unit   egg	PPPPPKUP
V #unit   f	TPPPPLPP
V #unit   had	VPPPPPJP
V #unit   hot	PPTPPPLP
V #unit   kimchi	PPPPPJVP
V #unit   meal	PWPPPIPP
V #unit   milk	PNPPONVP
V #unit   nugget	NPPPPVLP
V #unit   rice	PPPPPXIP
V #unit   salt	PWPPPHPP
V #unit   syrup	POOPPUNP
V #unit  ^ ^	NOPPPTNP
V #unit  and a	OSPPPTKP
V #unit  with cob	PPPPPWIP
V #unit ^ ^ ^	QOPPNNQS
V #unit and ^ ^	PPPPPKVP
V #unit with ^ ^	OPPPONUP
V #w0   #01	RPPPSLOP
V #w0   #w0half	TPPPPKRP
V #w0   at	VPOPPOLP
V #w0   chicken	LNOPTRPP
V #w0   lunch	NPPPPPUN
V #w0   rice	OPPPOVLP
V #w0   tea	WPPPPLNP
V #w0  ^ ^	SNSPOSKO
V #w0  stop #w0two	RPPPPMOS
V #w0  with a	UPPPPKPP
V #w0 stop ^ ^	UPPPOPMP
V #w0 with ^ ^	NPOPONUR
V #w1   #w1	XPOPOLNP
V #w1   cooky	VPPPPKNP
V #w1   egg	NPPPPUNP
V #w1   sugar	OPWPONMP
V #w1  ^ ^	NOPPPQSP
V #w2   #w0half	NPPPPTNP
V #w2   #w2	NPPPPNVP
V #w2   little	MNPPPVPP
V #w2   no	TPPPPLPP
V #w2   omelette	OUPPPKPP
V #w2   oolong	PSPPPMPP
V #w2   soup	PSPPRKPP
V #w2   sugar	PPWPMNNP
V #w2   tortellini	PUPPPLPP
V #w2   饺子	OUPPPKPP
V #w2  with a	WOPPPJPP
V #w3   #w2	VOPPONOP
V #w3   dumpling	MOPPPUPP
V #w3   rice	M\\PPPHPP
V #w3   soup	PSPPRLOP
V #w3  ^ ^	QMPPOOVP
V #w3 and ^ ^	MMPOSUOP
V a   #03	IPPPPWPP
V a   #exactg	VPPPPKPP
V a   #exactoz	IPPPPWPP
V a   #w2	JPPPPVPP
V a   affair	UPPPPKPP
V a   bowl	KPPPPVPP
V a   bun	TPPPPLPP
V a   cheeseburger	MPPPPSPP
V a   dinner	WPPPPIPP
V a   fish	SPPPPMPP
V a   for	WPPPPIPP
V a   herring	UPPPPKPP
V a   hungover	VPPPPJPP
V a   lunch	UPPPPKRP
V a   melt	SPPPPMPP
V a   plate	IPPPPTSP
V a   salad	JPPPPWPP
V a   sized	KPPPPSRP
V a   slice	HPPPPUSP
V a   supper	TPPPPLPP
V a   turkey	LPPPPTPP
V a  and a	IPPPOXPP
V a  and had	TPPPPLPP
V a  and i	WPPPPIPP
V a  comma i	RPPPPNPP
V a  comma no	WPPPPIPP
V a  stop a	UPPPPKPP
V a  stop extra	LPPPPTPP
V a  stop had	TPPPPLPP
V a  with a	PPPPPQPP
V a  with aunitbit	MPPPPSPP
V a  with my	YPPPPGPP
V a  with oven	TPPPPMPP
V a ^ ^ ^	MPPPROSP
V a stop ^ ^	UPPPPMOP
V a with ^ ^	NOPPQKWP
V asize   potato	OPPPPRPP
V asize  ^ ^	UPPPORLP
V aunit   #exactg	TOPPPLPP
V aunit   sub	NWPPPKPP
V aunit  and a	LPPPPVNP
V aunit  and ate	UPPPPKPP
V aunit  stop i	SPPPPMPP
V aunit  with mum	SPPPPMPP
V aunit ^ ^ ^	OPPPPNRS
V chatter   #01	LWOPNPPP
V chatter   #02	KUPOQPPP
V chatter   #04	SNPPOPPP
V chatter   #05	XLPPMPPP
V chatter   #w0shared	JSPPSPPP
V chatter   a	ONPPTPPP
V chatter   aka	JVPPPPPP
V chatter   almond	JVPPPPPP
V chatter   cheese	GTPRSPPP
V chatter   coffee	WLPPNPPP
V chatter   dosirak	KUPPPPPP
V chatter   eat	JVPPPPPP
V chatter   energy	WKPPPPPP
V chatter   ess	KPPPUPPP
V chatter   fried	SSPPJPPP
V chatter   green	HYPPPPPP
V chatter   idli	LTPPPPPP
V chatter   latte	HXPPPPPP
V chatter   lunch	UNPMPPPP
V chatter   mint	JVPPPPPP
V chatter   no	IQWPOPPP
V chatter   oat	KRPPSPPP
V chatter   puerto	KPPPUPPP
V chatter   rican	KPPPUPPP
V chatter   sandwich	JSPPSPPP
V chatter   sauce	UOMPNPPP
V chatter   soup	WIPPPPPP
V chatter   tea	UJPPQPPP
V chatter   to	VLPPOPPP
V chatter   toast	VKPPPPPP
V chatter   tomato	RPOPOPPP
V chatter   up	VOOPMPPP
V chatter  ^ ^	QRRPNOOO
V chatter  comma #exactg	LPPPTPPP
V chatter comma ^ ^	NPPOTPPP
V chatter with  chocolate	UPPPLPPP
V chatter with  curd	UPPPKPPP
V chatter with  thigh	LUPPPPPP
V chatter()   energy	WIPPPPPP
V chatter(-   #02	WJPPPPPP
V chatter(-   at	MSPPPPPP
V chatter(-   box	ULPPPPPP
V chatter(-   energy	WIPPPPPP
V chatter(-  and i	SMPPPPPP
V detail   #02	UTJPNPPP
V detail   #03	JSRPQPPP
V detail   #exactg	ORRPMPPP
V detail   #unitbottle	PSMPPPPP
V detail   #unitbowl	NUOPOPPP
V detail   #unititem	JTOPRPPP
V detail   #w0half	NNOPUPPP
V detail   a	YHPPPPPP
V detail   am	PPUPKPPP
V detail   apple	LPRPRPPP
V detail   beer	TLPPPPPP
V detail   biscuit	TLPPPPPP
V detail   bun	LOUPPPPP
V detail   cabbage	MUPPNPPP
V detail   chicken	QLQPRPPP
V detail   chili	WKPPOPPP
V detail   chocolate	MPMPWPPP
V detail   cream	OWNPLPPP
V detail   cup	KPPPTPPP
V detail   curry	UKPPPPPP
V detail   dinner	MOPPUPPP
V detail   double	LPTPPPPP
V detail   drink	ONOPUPPP
V detail   egg	MPSPPPPP
V detail   energy	LSNPSPPP
V detail   filled	KUOPRPPP
V detail   for	ULOPQPPP
V detail   french	TLPPPPPP
V detail   ghanoush	QPPPPPPP
V detail   lemon	NUNSLPPP
V detail   min	XNKPOPPP
V detail   my	WLMPPPPP
V detail   no	MURPLPPP
V detail   oat	NPMPVPPP
V detail   over	TOMPQPPP
V detail   paratha	SMPPPPPP
V detail   pie	VJPPPPPP
V detail   pok	QOTOLPPP
V detail   popcorn	KTPPQPPP
V detail   potato	PVNPMPPP
V detail   protein	NONPUPPP
V detail   raw	OPVPKPPP
V detail   roll	SJSPPPPP
V detail   shrimp	OTNPPPPP
V detail   sugar	PQKPSPPP
V detail   tea	LUNPRPPP
V detail   tofu	MVOPNPPP
V detail   vegetable	UNNPOPPP
V detail   water	OWNNNPPP
V detail  and a	OSMPSPPP
V detail  and asize	OTNPPPPP
V detail  comma #exactg	HWNPSPPP
V detail  comma #unitcup	SKSPPPPP
V detail  comma fat	MRPPRPPP
V detail  comma no	KSOPRPPP
V detail  line #unittablespoon	OMTPPPPP
V detail  with a	ULPPPPPP
V detail and ^ ^	LQNPUPPP
V detail comma  nut	MOOPUPPP
V detail comma  rice	UPMPNPPP
V detail with  chocolate	TPPPLPPP
V detail with  egg	SPNPPPPP
V detail with  fried	KPSPRPPP
V detail with  oil	WPKPNPPP
V detail with  walnut	JPXPNPPP
V detail with  water	VPJPPPPP
V detail with  wine	VOLPOPPP
V detail with ^ ^	RNUPLPPP
V detail()   butter	LTOPRPPP
V detail()   grape	RNPPPPPP
V detail()  ^ ^	JVQPOPPP
V detail() ^ ^ ^	NSNOTPOO
V detail(-   #01	PVNPLPPP
V detail(-   #02	PVOPLPPP
V detail(-   #03	PVNPLPPP
V detail(-   #exactml	PRNPPPPP
V detail(-   #unitslice	PTMPOPPP
V detail(-   bean	PVMPNPPP
V detail(-   blueberry	UKPPPPPP
V detail(-   bun	PNNPTPPP
V detail(-   chip	PQKPTPPP
V detail(-   for	UMPPOPPP
V detail(-   nail	UKPPPPPP
V detail(-   no	PMOPTPPP
V detail(-   oatmeal	PTPPLPPP
V detail(-   potato	PLNPWPPP
V detail(-   salad	PKNPWPPP
V detail(-   wrap	PLPPTPPP
V detail(-   멸치볶음	PUMPNPPP
V detail(-  ^ ^	NQPRROOO
V detail(-  and a	NROPQPPP
V detail(-  comma ham	PJVPPPPP
V energy   box	MPPPPMPW
V energy   grape	OPPPPVPK
V energy   meal	OPPPPUPM
V energy ^ ^ ^	OOOPNOSS
V energy with ^ ^	OPPPNPOU
V food()   #03	LUNPQPPP
V food()   #exactg	LTQPPPPP
V food()   #unitbottle	SNMPRPPP
V food()   #w0half	SSPPKPPP
V food()   #w1	RLPPSPPP
V food()   a	NSOPPPPP
V food()   as	VJPPPPPP
V food()   at	UIRPQPPP
V food()   avocado	NRNPQPPP
V food()   bacon	TISPOPPP
V food()   ball	SJPPSPPP
V food()   bar	PNNPTPPP
V food()   beef	PLUPNPPP
V food()   bitter	PTMPOPPP
V food()   boiled	MTPPOPPP
V food()   broth	NOUPNPPP
V food()   bun	ROMPRPPP
V food()   butter	OSRPLPPP
V food()   cabbage	OTOPOPPP
V food()   came	TKORPPPP
V food()   carrot	PPTPMPPP
V food()   cauliflower	PLVPNPPP
V food()   cherry	MTNPPPPP
V food()   chia	PKUPPPPP
V food()   choy	PRPPNPPP
V food()   coconut	OUNPNPPP
V food()   cream	PUSPIPPP
V food()   curry	MTOPOPPP
V food()   did	SLPPRPPP
V food()   dinner	PTOPNPPP
V food()   durian	TLPPPPPP
V food()   eating	SMPPPPPP
V food()   everyone	TLPPPPPP
V food()   fish	NQUPMPPP
V food()   for	WOQPJPPP
V food()   garlic	OWOPKPPP
V food()   ginger	PQRPMPPP
V food()   gravy	RQOPMPPP
V food()   green	NWQPJPPP
V food()   hair	TLPPPPPP
V food()   handi	UKPPPPPP
V food()   home	NUPPMPPP
V food()   i	KVPPPPPP
V food()   it	PMTPPPPP
V food()   just	KUPPPPPP
V food()   kid	SKOPSPPP
V food()   kimbap	TLPPPPPP
V food()   kimchi	KVOPPPPP
V food()   last	KUPPPPPP
V food()   lettuce	QUPPJPPP
V food()   lime	MVMPPPPP
V food()   lunch	MVPPNPPP
V food()   mask	VMMPPPPP
V food()   mayonnaise	PLQPSPPP
V food()   me	VLPOPPPP
V food()   mei	RJPPTPPP
V food()   milk	JQOPVPPP
V food()   miso	PRRPLPPP
V food()   nail	TLPPPPPP
V food()   night	SNRPMPPP
V food()   no	OQRPNPPP
V food()   nut	MVPPMPPP
V food()   o	PLVPNPPP
V food()   oat	PHQPWPPP
V food()   oil	QTNPMPPP
V food()   olive	PSUPHPPP
V food()   once	JSPSPPPP
V food()   orange	OUOPLPPP
V food()   out	HXPPPPPP
V food()   over	SMSPMPPP
V food()   pasta	LRMPUPPP
V food()   paste	OSRPLPPP
V food()   pepper	NPTPOPPP
V food()   pickle	PUPPKPPP
V food()   pickled	OVNPMPPP
V food()   pie	JVPPPPPP
V food()   pineapple	PMVPNPPP
V food()   pomegranate	PQSPLPPP
V food()   pork	LQTPNPPP
V food()   prep	PUPPKPPP
V food()   prince	POUPLPPP
V food()   protein	MOUPOPPP
V food()   ranch	OWOPKPPP
V food()   rasam	PKSPRPPP
V food()   rice	OTKPSPPP
V food()   romaine	OVNPMPPP
V food()   run	SMSPMPPP
V food()   sabrina	TNNPPPPP
V food()   salad	OQMPSPPP
V food()   sandwich	TINPUPPP
V food()   sauce	PYPPHPPP
V food()   sausage	QMTPNPPP
V food()   say	SMPPPPPP
V food()   seed	OTQPKPPP
V food()   small	PUKPPPPP
V food()   smoothy	PJNPXPPP
V food()   soda	POKPUPPP
V food()   soup	LTNPRPPP
V food()   spinach	OSSPLPPP
V food()   sprout	PUKPPPPP
V food()   sugar	OTQPLPPP
V food()   sweet	PUQPKPPP
V food()   tamagoyaki	SKRPOPPP
V food()   tea	PSMPQPPP
V food()   thin	PUPPKPPP
V food()   toast	OQLPTPPP
V food()   today	SKPPRPPP
V food()   toum	POLPTPPP
V food()   trimming	OPLPTPPP
V food()   us	WIPPPPPP
V food()   vegetable	OQSPNPPP
V food()   vista	UKPPPPPP
V food()   was	TMPOPPPP
V food()   weekend	SMPPPPPP
V food()   wrap	OMNPVPPP
V food()   yogurt	PTMPOPPP
V food()   完	VPOPKPPP
V food()   虾滑	MSOPPPPP
V food()  ^ ^	RRLPROOO
V food()  and a	LTPPPPPP
V food()  and aunitslice	PLQPTPPP
V food()  colon #unitglass	SMPPPPPP
V food()  comma a	VJPPPPPP
V food()  comma aunitcup	KRTPPPPP
V food()  comma egg	SNKPTPPP
V food()  stop a	XJPPOPPP
V food()  stop just	SMPPPPPP
V food()  with #unitcup	LVOPPPPP
V food()  with #unitslice	LSPPQPPP
V food()  with my	TMPOPPPP
V food()  with repeat	XHPPPPPP
V food() ^ ^ ^	PRPRPONO
V food() and  #exactg	KUPPPPPP
V food() and  a	UOLPPPPP
V food() and  apple	PQSPLPPP
V food() and  baguette	QMOPSPPP
V food() and  came	VJPPPPPP
V food() and  corn	PSMPPPPP
V food() and  egg	NKYPNPPP
V food() and  from	SMMPSPPP
V food() and  juice	PSTPJPPP
V food() and  rice	OPVPLPPP
V food() and  roll	KTOPRPPP
V food() and  soy	PLSPQPPP
V food() and  syrup	PMUPNPPP
V food() and  tomato	PLTPPPPP
V food() and ^ ^	NRTPMPPP
V food() and with side	PTLPPPPP
V food() colon  dog	SMPPPPPP
V food() comma  avocado	QMPSPPPP
V food() comma  beet	NPUPMPPP
V food() comma  chicken	MRMPUPPP
V food() comma  coconut	PLUPPPPP
V food() comma  for	QOTPLPPP
V food() comma  vegetable	PRJPSPPP
V food() comma  went	QOPPPPPP
V food() comma and a	JQVOPPPP
V food() comma and mozzarella	PPVPKPPP
V food() comma comma gravy	PPMPSPPP
V food() comma comma tomato	PPLPTPPP
V food() comma with a	OQLPTPPP
V food() line  pm	LUPPPPPP
V food() line ^ ^	PSOPOPPP
V food() stop  egg	MSMSPPPP
V food() stop  had	MTPPPPPP
V food() stop  protein	UKPPPPPP
V food() stop ^ ^	UMQPNPPP
V food() with  again	UKPPPPPP
V food() with  bread	MPMPUPPP
V food() with  chickpea	KSTPOPPP
V food() with  egg	LROPTOPP
V food() with  face	VKOPPPPP
V food() with  lol	TPPLPPPP
V food() with  pav	PMSPPPPP
V food() with  pod	UMPPPPPP
V food() with  room	NRPPPPPP
V food() with  strawberry	JVPPPPPP
V food() with ^ ^	OUOPNPPP
V food() with and a	JVPPPPPP
V food() with stop i	IWPPPPPP
V food(-   #01	OYKPNPPP
V food(-   #02	OWMPNPPP
V food(-   #unitpiece	PTNPNPPP
V food(-   1	PMUPNPPP
V food(-   at	MTNPPPPP
V food(-   bagel	PKOPVPPP
V food(-   beer	PPTPLPPP
V food(-   bowl	NKQPVPPP
V food(-   broccoli	POVPLPPP
V food(-   brown	SMUPLPPP
V food(-   candle	WIPPPPPP
V food(-   caper	PWOPJPPP
V food(-   chicken	PQTPLPPP
V food(-   chip	PNVPLPPP
V food(-   easy	PTNPNPPP
V food(-   flavored	PLZPJPPP
V food(-   from	LWMPQPPP
V food(-   grilled	PTPPLPPP
V food(-   iced	PTNPNPPP
V food(-   ikan	PMVPMPPP
V food(-   is	VJPPPPPP
V food(-   latte	OMPPTPPP
V food(-   pie	PMUPNPPP
V food(-   pita	PLPPTPPP
V food(-   plan	TLPPPPPP
V food(-   potato	PRRPLPPP
V food(-   raisin	PIWPPPPP
V food(-   slaw	PUOPLPPP
V food(-   strawberry	OUOPLPPP
V food(-   swiss	PMVPNPPP
V food(-   tea	RIOPVPPP
V food(-   teh	PJPPVPPP
V food(-   while	VLOPPPPP
V food(-  and #exactml	PNRPPPPP
V food(-  and a	MSNPSPPP
V food(-  and i	WIPPPPPP
V food(-  and ketchup	PLTPPPPP
V food(-  and onion	PLOPVPPP
V food(-  line #exactg	PROPOPPP
V food(-  stop i	GYPPPPPP
V food(-  with #02	LQSPPPPP
V food(-  with chicken	OMLPWPPP
V food(-  with rice	POOPRPPP
V food(-  with wheat	PNMPTPPP
V food(- and  admin	SMPPPPPP
V food(- and  crisp	PUOPLPPP
V food(- and ^ ^	ORSPLPPP
V food(- and comma i	VJPPPPPP
V food-)   #01	PQRPMPPP
V food-)   #exactg	PSSPJPPP
V food-)   at	PNMPTPPP
V food-)   bean	PVPPJPPP
V food-)   broccoli	PVPPJPPP
V food-)   gravy	PSSPJPPP
V food-)   green	PMOPTPPP
V food-)   naan	PWPPIPPP
V food-)   no	PPTPMPPP
V food-)   poriyal	PVPPJPPP
V food-)   rice	QMVPMPPP
V food-)   soup	PVPPJPPP
V food-)   whole	PPSPMPPP
V food-)  ^ ^	SRMPOPPP
V food--  ^ ^	PNTOQOOO
V food-- and  coleslaw	PSPPMPPP
V food1   beef	KVPPPPPP
V food1   chicken	LUPPPPPP
V food1   fried	KPTPRPPP
V food1   pesto	MTPPPPPP
V food1   sandwich	KUPPPPPP
V food1 comma ^ ^	LPPPTPPP
V food2   #0.02	TLPPPPPP
V food2   #02	JWPPPPPP
V food2   #03	WJPPPPPP
V food2   #exactg	HXPPPPPP
V food2   at	TKOPRPPP
V food2   cake	JVPPPPPP
V food2   chip	JVPPPPPP
V food2   dinner	LUPPQPPP
V food2   eggnog	RNPPPPPP
V food2   energy	KUPPPPPP
V food2   rice	PRNPPPPP
V food2   sugar	SLNPSPPP
V food2   up	MUOPPPPP
V food2 and ^ ^	KPWPNPPP
V food2 comma ^ ^	OROPRPPP
V food2 with  bean	LSOPRPPP
V food2 with  cream	NOTPNPPP
V food2 with ^ ^	TROPKPPP
V food3   #01	OTOPMPPP
V food3   #03	UOOPMPPP
V food3   #05	UKPPPPPP
V food3   at	UOPPMPPP
V food3   butter	VKPPPPPP
V food3   chicken	MQUPNPPP
V food3   rice	OXPPJPPP
V food3   roti	NNOPUPPP
V food3   salad	PVPPJPPP
V food3   tang	NPUPMPPP
V food3   teng	WOLPNPPP
V food3   tomato	PVQPJPPP
V food3  ^ ^	XONONOOO
V food3 and ^ ^	LPVPOPPP
V food3 comma  chicken	NPVPMPPP
V food3 comma ^ ^	NRLPVPPP
V food3 with ^ ^	PMRPRPPP
V measure   #01	OPOPNNWO
V measure   #05	UPRPMNNP
V measure   #w0half	SPPPNPOP
V measure   at	ISPPPUPP
V measure   burrito	PPPPTNOP
V measure   cap	OLPPPVOP
V measure   cappuccino	NPPPOVNP
V measure   chicken	POPPRRNP
V measure   coffee	NOPPURLP
V measure   dal	NWPPOMPP
V measure   dry	PUPPPKPP
V measure   fried	OPOPRTLP
V measure   fry	PPPPMVMP
V measure   had	UPPPPKPP
V measure   halo	NNPPPTPP
V measure   latte	NNPPQWMP
V measure   pizza	LOPPOVPP
V measure   protein	MVOPPOPP
V measure   rice	OOPPP[GP
V measure   seat	UPPPNNPP
V measure   wine	PYPPPHPP
V measure   without	OPPPOMTP
V measure   yogurt	VNPPPMPP
V measure  ^ ^	NQOOKSTQ
V measure  and a	MOPPLUTP
V measure  with light	MOPPPTPP
V measure ^ ^ ^	NOPPQNSQ
V measure and  apple	PPPPUPLP
V measure and ^ ^	PPOPOOVN
V measure with ^ ^	NORPOLVP
V measure()   #exactg	RTPPPKPP
V measure()  ^ ^	PKPPOVRO
V milk(-  ^ ^	NUPPNPPP
V seller   latte	UMPPPOPP
V seller   nugget	XHPPPPPP
V seller  and a	MSPPPPPP
V seller(-   bar	UKPPPPPP
V unknown--   no	VPPPKPPP
V unknown--  ^ ^	MONPWPOP
V unknown1   coconut	MTPPPPPP
V unknown1   no	SPQPMPPP
V unknown1   pizza	LPPPTPPP
V unknown1  with sweet	TPMPOPPP
V unknown2   from	JVPPPPPP
V unknown2   tea	KPPPVPPP
V unknown2  ^ ^	LSRPPPPP
V unknown3   #03	UMPPOPPP
V unknown3   #exactg	F[PPOPPP
V unknown3   #unitpack	KVPPOPPP
V unknown3   bakery	KUPPPPPP
V unknown3   before	KUPPPPPP
V unknown3   by	SMPPPPPP
V unknown3   cheese	QSQPLPPP
V unknown3   cold	NMNPWPPP
V unknown3   dressing	MPUPNPPP
V unknown3   frijole	KRTPPPPP
V unknown3   latte	JTPPRPPP
V unknown3   milk	SJRPQPPP
V unknown3   noodle	LQOPTPPP
V unknown3   restaurant	KUPPPPPP
V unknown3   smoothy	MTPPPPPP
V unknown3   some	TPOPNPPP
V unknown3   soup	JWNPQPPP
V unknown3   strawberry	VLPPOPPP
V unknown3   th	RNPPPPPP
V unknown3   vegetable	VJPPPPPP
V unknown3   was	TMPPPPPP
V unknown3   빼고	VOOPMPPP
V unknown3  with #01	KUPPPPPP
V unknown3  with 珍珠	OONPTPPP
V unknown3 and ^ ^	PNTPOPPP
V unknown3 stop ^ ^	TLPPPPPP
V unknown3 with  chocolate	VNOPMPPP
V unknown3 with  egg	KSPRQPPP
Vand #01  ^ ^	OPOPOUOP
Vand #02  ^ ^	PPPPOSOP
Vand #w0  ^ ^	OONPOVOO
Vand a   egg	UPPPPKPP
Vand a   that	WPPPPIPP
Vand a  ^ ^	LOOPNYOP
Vand aunit  ^ ^	MOOPOWOP
Vand chatter  ^ ^	IWUPLPPP
Vand chatter(-  ^ ^	OLSOSOPP
Vand detail   milk	OUPPMPPP
Vand detail   tea	OXPPJPPP
Vand detail  ^ ^	NUUOKOPP
Vand detail  comma thin	LPPPUPPP
Vand detail with ^ ^	UOKPQPPP
Vand detail(-   ciabatta	PMPPSPPP
Vand detail(-   pita	PLOPUPPP
Vand detail(-  ^ ^	ORTOMOOO
Vand food()   muffin	PMPPTPPP
Vand food()   roll	PJPPWPPP
Vand food()   sandwich	PJPPWPPP
Vand food()   wait	UPLPPPPP
Vand food()  ^ ^	PNNPUPPP
Vand food() and ^ ^	PVPPKPPP
Vand food() comma ^ ^	PHQPXPPP
Vand food() with  sauce	PIQPWPPP
Vand food() with ^ ^	ORRPNPPP
Vand food(-   at	PWPPJPPP
Vand food(-   roll	PMPPSPPP
Vand food(-  ^ ^	OTRQLPPP
Vand food-)  ^ ^	QRQPMPPP
Vand food-) with ^ ^	PTRPJPPP
Vand food1  ^ ^	NTSPLPPP
Vand food3  ^ ^	NTQPNPPP
Vand unknown3  ^ ^	SKQPRPPP
Vand unknown3 ^ ^ ^	POUPMPPP
Vcolon #04  ^ ^	SPPPOOOP
Vcolon #exact  ^ ^	PPPPPNPS
Vcolon #exact  comma #exactg	PPPPPWJP
Vcolon #exact  comma #exactml	PPPPPROP
Vcolon detail ^ ^ ^	MPLPXPPP
Vcolon food() comma comma lime	WNLPPPPP
Vcolon food() with ^ ^	OTMPPPPP
Vcolon food(-  ^ ^	PPKPVPPP
Vcolon unknown3 ^ ^ ^	PKVPPPPP
Vcomma #0/00  ^ ^	MOOPOSSO
Vcomma #02  ^ ^	JOPPPOVR
Vcomma #02  comma #02	SPPPPKRP
Vcomma #exact  comma #exactg	PPPPPWKP
Vcomma #exact ^ ^ ^	NPOPOLVR
Vcomma #unit  ^ ^	NOTPPSMP
Vcomma #unit ^ ^ ^	NOOPPMUS
Vcomma #unit comma ^ ^	PPPPPMNV
Vcomma #w0   #w0half	XPPPPJPO
Vcomma #w0  and a	NOPPPVOO
Vcomma #w1   #w1	VPPPPJPP
Vcomma #w1  comma homemade	OPPPUNOP
Vcomma #w2 ^ ^ ^	NOPPONRS
Vcomma #w3  ^ ^	TPOPNPOP
Vcomma a  ^ ^	MPPPPPPT
Vcomma a  and a	KPPPOVPP
Vcomma asize  ^ ^	LPPPPOVP
Vcomma chatter   bird	LPOPUPPP
Vcomma chatter   mix	HPPPXPPP
Vcomma chatter   plenty	SPOPOPPP
Vcomma chatter   temperature	JPVPPPPP
Vcomma chatter  ^ ^	OOVONOOP
Vcomma chatter  comma #exactg	MPMPVPPP
Vcomma detail   #exactg	OWLPOPPP
Vcomma detail   dinner	IPLP[PPP
Vcomma detail   over	OOUPMPPP
Vcomma detail  ^ ^	SRKPQPPP
Vcomma detail  colon koya	PPLPTPPP
Vcomma detail  comma #exactg	OOVPLPPP
Vcomma detail ^ ^ ^	MOSPSPPP
Vcomma detail and ^ ^	ROSPMPPP
Vcomma detail and comma #exactg	PPIPWPPP
Vcomma detail comma  a	OPSPNPPP
Vcomma detail comma  added	OPIPZPPP
Vcomma detail comma  my	OPVPKPPP
Vcomma detail comma  was	OPKPWPPP
Vcomma detail comma ^ ^	MOUOPPPP
Vcomma detail comma comma #exactg	PPUPLPPP
Vcomma detail with  water	MPVPNPPP
Vcomma detail(-   #exactg	PXMPLPPP
Vcomma detail(-   #w1	PMTPPPPP
Vcomma detail(-   coated	PKSPRPPP
Vcomma detail(-   over	PLTPPPPP
Vcomma detail(-  with egg	TLNPRPPP
Vcomma food()   tofu	NMVPPPPP
Vcomma food()  comma #exactg	POLPVPPP
Vcomma food()  with a	PNUPNPPP
Vcomma food()  with egg	PNSPOPPP
Vcomma food()  with garlic	PNSPPPPP
Vcomma food() and  baguette	PMNPUPPP
Vcomma food() and  filled	PPKPUPPP
Vcomma food() and  filling	PMUPNPPP
Vcomma food() and ^ ^	NUQPMPPP
Vcomma food() and comma #exactg	PLLPXPPP
Vcomma food() and comma homemade	PMLPWPPP
Vcomma food() and with ciabatta	PNUPMPPP
Vcomma food() comma  sauce	PKPPVPPP
Vcomma food() with ^ ^	OTNPPPPP
Vcomma food() with comma cheese	PPKPUPPP
Vcomma food(-   #exactg	P^IPKPPP
Vcomma food(-   #exactml	PMSPPPPP
Vcomma food(-   #w1	PJVPPPPP
Vcomma food(-   for	NRNPSPPP
Vcomma food(-   wrapped	PMSPPPPP
Vcomma food(-  ^ ^	OTMQQOOP
Vcomma food(-  and chicken	PJVPPPPP
Vcomma food(-  with a	OKWPPPPP
Vcomma food(-  with side	PWIPPPPP
Vcomma food1  ^ ^	WMOPNPOP
Vcomma food2  and pumpernickel	OPLPUPPP
Vcomma food2 ^ ^ ^	MOTPQPPP
Vcomma food3 ^ ^ ^	NNPPVPPP
Vcomma measure   rice	POPPPUNO
Vcomma measure  ^ ^	LNPOORPV
Vcomma unknown1   fat	KPPPVPPP
Vcomma unknown1  comma #exactg	LPPPTPPP
Vcomma unknown2 ^ ^ ^	NOUPOPPP
Vcomma unknown3  ^ ^	UMOPOPPP
Vcomma unknown3 ^ ^ ^	LRSPNPPP
Vline #02  ^ ^	NPPPPTOP
Vline #02 stop  #exactg	UPPPONOP
Vline detail() ^ ^ ^	OSOPOPPP
Vline detail(-   #exactg	PTOPOPPP
Vline food()  ^ ^	OUKPQPPP
Vline food() ^ ^ ^	OTPPNPPP
Vline food(-   #exactg	PUNPOPPP
Vline food3  ^ ^	OTNPOPPP
Vline measure  ^ ^	NOOPPWOO
Vline unknown3 ^ ^ ^	LUPPPPPP
Vstop #w1  ^ ^	KPPPPNWP
Vstop #w2  ^ ^	NPPPPOTP
Vstop detail(-   #exactg	PTOPOPPP
Vstop food()  ^ ^	RTJPRPPP
Vstop food() ^ ^ ^	NULPRPPP
Vstop food() with ^ ^	OUKPPPPP
Vstop food(-   #exactg	PUNPNPPP
Vstop food(-  ^ ^	PUKPPPPP
Vwith #02  ^ ^	UPPPPLOP
Vwith #unit  ^ ^	OOOPPVNP
Vwith #unit ^ ^ ^	UPPPPRLN
Vwith a   bagel	JPPPTSPP
Vwith a   base	WPPPOJPP
Vwith a   egg	LPPPOVPP
Vwith a   muffin	UPPPPKPP
Vwith a   patty	MPPPPSPP
Vwith a   roll	IPPPRWPP
Vwith a   salad	MPPPPTPP
Vwith a   salt	VPPPPJPP
Vwith a  ^ ^	KPPPSSPP
Vwith aunit  ^ ^	MOOPOXOP
Vwith aunit  and a	IPPPPWPP
Vwith aunit ^ ^ ^	TPPPSMNP
Vwith chatter   for	NPPPRPPP
Vwith chatter   rice	KPVPOPPP
Vwith chatter ^ ^ ^	VNROMPOO
Vwith detail   dressing	POLPVPPP
Vwith detail   pork	KTRPPPPP
Vwith detail   vegetable	PMOPUPPP
Vwith detail  and #02	SPMPPPPP
Vwith detail  and a	KZLPPPPP
Vwith detail  and lime	OMTPOPPP
Vwith detail()  ^ ^	RMUPNPPP
Vwith detail(-   fry	PTLPPPPP
Vwith detail(-   paste	PLUPPPPP
Vwith detail(-   type	PPLPTPPP
Vwith detail(-  and a	PTMPOPPP
Vwith detail(-  and coconut	PMSPPPPP
Vwith detail(-  and corn	PMTPOPPP
Vwith detail(-  and feta	PTLPPPPP
Vwith detail(-  comma no	PSKPQPPP
Vwith detail(-  with a	PLUPPPPP
Vwith food()   a	ONUPMPPP
Vwith food()   account	VOKPPPPP
Vwith food()   dinner	POMPUPPP
Vwith food()   dip	OTMPPPPP
Vwith food()   my	NVNPOPPP
Vwith food()   rice	NSJPUPPP
Vwith food()   sauce	OUNPNPPP
Vwith food()  ^ ^	UPMPOPPP
Vwith food()  and a	LZKPPPPP
Vwith food()  and grated	PVJPPPPP
Vwith food()  comma #exactg	PLOPVPPP
Vwith food()  with my	WLMPOPPP
Vwith food() and  #w1	PLTPPPPP
Vwith food() and  apple	PLTPPPPP
Vwith food() and  at	PLUPOPPP
Vwith food() and  baked	PIXPOPPP
Vwith food() and  butter	PSMPPPPP
Vwith food() and  corn	PJVPPPPP
Vwith food() and  filling	PLUPPPPP
Vwith food() and  from	SKSPPPPP
Vwith food() and  inside	PLTPPPPP
Vwith food() and  jelly	PVJPPPPP
Vwith food() and  pickle	PUIPRPPP
Vwith food() and  sister	UMNPPPPP
Vwith food() and  sugar	PXIPOPPP
Vwith food() and  tea	PULPOPPP
Vwith food() and  yogurt	PLUPOPPP
Vwith food() and comma #02	PMSPPPPP
Vwith food() and comma #exactg	PLMPWPPP
Vwith food() and line #exactg	POVPLPPP
Vwith food() and with a	PLTPPPPP
Vwith food() and with it	OKVPOPPP
Vwith food() comma  added	POJPXPPP
Vwith food() comma  coated	POLPUPPP
Vwith food() comma  crust	PPLPTPPP
Vwith food() comma  was	PPLPUPPP
Vwith food() comma ^ ^	QJJP[PPP
Vwith food() comma comma #exactg	PMNPVPPP
Vwith food() stop  second	PSNPOPPP
Vwith food() with and chili	PKRPSPPP
Vwith food(-   before	PTMPPPPP
Vwith food(-   icing	PKUPPPPP
Vwith food(-   inside	PLUPPPPP
Vwith food(-   soup	PVLPOPPP
Vwith food(-  and a	OWLPOPPP
Vwith food(-  and cheese	SKRPPPPP
Vwith food(-  and edamame	PSMPPPPP
Vwith food(-  and extra	PSMPPPPP
Vwith food(-  and gravy	PLTPPPPP
Vwith food(-  and horseradish	PVJPPPPP
Vwith food(-  comma #exactg	PKPPUPPP
Vwith food(-  with side	PTLPPPPP
Vwith food(- and ^ ^	OQSPNPPP
Vwith food-)  ^ ^	OMQPSPPP
Vwith food-) and ^ ^	PURPIPPP
Vwith food-) comma ^ ^	PMNPVPPP
Vwith food--   #exactg	PMNPVPPP
Vwith food--  comma #exactg	PMPPTPPP
Vwith food2  ^ ^	PQVPKOPP
Vwith food2  comma #exactg	PPMPTPPP
Vwith food3  ^ ^	SWJPNPPP
Vwith food3 and ^ ^	NQRPOPPP
Vwith measure  ^ ^	ONSPNRPO
Vwith measure ^ ^ ^	ZOOPNONN
Vwith unknown1   vegetable	MPPPTPPP
Vwith unknown2 ^ ^ ^	TNNPRPOP
Vwith unknown3  ^ ^	TSLPOPPP
Vwith unknown3 and with it	OMSPPPPP
Wfalse #0.003  food()	KVPPPPPP
Wfalse #0/04  detail	POMPSPPP
Wfalse #01  unknown1	ULPPOPPP
Wfalse #01size  food()	PVKPPPPP
Wfalse #01size  food2	WKOPPPPP
Wfalse #02  #02	UPPPPPLP
Wfalse #02  #w2	PLPPPUPP
Wfalse #02  chatter(-	LRPPSPPP
Wfalse #02  detail()	KXNPPPPP
Wfalse #02 colon #01	SPPPSKPP
Wfalse #02 colon food()	PLUPPPPP
Wfalse #02 stop food()	OUMPPPPP
Wfalse #02size  food()	PUMPOPPP
Wfalse #03  food(-	RJSPQPPP
Wfalse #03 and a	MPPPPSPP
Wfalse #03 colon #02	UPPPPNNP
Wfalse #04  chatter	NMRPUPPP
Wfalse #04  food()	NRMPTPPP
Wfalse #04  food3	VLOPQPPP
Wfalse #05  food3	RNTPLPPP
Wfalse #exact  #exact	SPPPPSKP
Wfalse #exact  detail	PPTPOOOO
Wfalse #exact  detail(-	NVSOMOOO
Wfalse #exact  food()	RSROMOOO
Wfalse #exact  food(-	PTROMOOO
Wfalse #exact  food2	PQTPMOPP
Wfalse #exact  food3	MWPPNOPP
Wfalse #exact  measure	ONRONTPO
Wfalse #exact  measure(-	OVNPOPOP
Wfalse #exact  seller(-	OVNPOOPP
Wfalse #exact  unknown3	OSSOOOOO
Wfalse #exact and food()	OUNPNPPP
Wfalse #exact and food(-	PUNPOPPP
Wfalse #exact comma #exact	NOPPPWNO
Wfalse #exact comma chatter(-	OUOOOOOO
Wfalse #exact comma detail	QULPOPPP
Wfalse #exact comma detail(-	PUNOOPOO
Wfalse #exact comma food()	OTOPOPPP
Wfalse #exact line detail(-	PSOPOPPP
Wfalse #exact line food()	OVNOOPPO
Wfalse #exact stop detail(-	PSOPOPPP
Wfalse #exact stop food()	PVLPOPPP
Wfalse #exact stop food(-	PUNPOPPP
Wfalse #exact with food()	PLUPPPPP
Wfalse #unit  #02	QSPPPOMP
Wfalse #unit  #exact	OOPPPMVP
Wfalse #unit  #unit	PPPPPTMP
Wfalse #unit  a	UPPPPKPP
Wfalse #unit  chatter()	LTUONOOO
Wfalse #unit  food()	MTUONOOO
Wfalse #unit  food(-	NQUONOOO
Wfalse #unit  food1	NQSPOPPP
Wfalse #unit  measure	QXPPOKMP
Wfalse #unit  unknown2	PSOPOPPP
Wfalse #unit comma detail	UPNPNPPP
Wfalse #unit comma unknown2	VOMPPPPP
Wfalse #unit line #unit	OPPPPMUO
Wfalse #w0  #w1	UPPPPNNP
Wfalse #w0  food1	UKOPQPPP
Wfalse #w0 with unknown3	VMOPPPPP
Wfalse #w1  chatter	XJPPOPPP
Wfalse #w1  detail()	UISPPPPP
Wfalse #w1  energy	PPPPUPMO
Wfalse #w1  food()	NRRPOPPP
Wfalse #w1  food(-	NTRPMPPP
Wfalse #w1  measure	MPPPPOUP
Wfalse #w1  unknown2	TMPPPPPP
Wfalse #w1  unknown3	UKOPQPPP
Wfalse #w1 with food()	ONSPPPPP
Wfalse #w2  detail()	UMOPOPPP
Wfalse #w2  detail(-	OSOPPPPP
Wfalse #w2  food(-	NVRPKPPP
Wfalse #w2  unknown3	SLNPTPPP
Wfalse #x2  detail	ONTPPPPP
Wfalse #x2  food()	NOTPOPPP
Wfalse a  detail	QPSOOPPP
Wfalse a  food()	TPPOOOOO
Wfalse a  food1	SOOPOPPP
Wfalse a  food3	JQUPQPPP
Wfalse a  seller	KUPPPPPP
Wfalse asize  food(-	KXNPOPPP
Wfalse asize  food2	UMOPOPPP
Wfalse aunit  #02	OVPPPLPP
Wfalse aunit  chatter	VMOPOPPP
Wfalse aunit  detail	SSNONOPO
Wfalse aunit  detail()	PSNPPPPP
Wfalse aunit  detail(-	OWNOOOOO
Wfalse aunit  food()	QVPOMOOO
Wfalse aunit  food(-	MXPONOOO
Wfalse aunit  food2	TQMPOPPP
Wfalse aunit with food()	OKWPOPPP
Wfalse chatter  #04	LOPPPQUP
Wfalse chatter  #unit	ONOOPSQQ
Wfalse chatter  #w1size	NOPPPUOP
Wfalse chatter  #w4	POOOOPVO
Wfalse chatter  #w5	WMPPPNOO
Wfalse chatter  chatter	KNOP[OOO
Wfalse chatter  detail	NOMN[OOO
Wfalse chatter  food()	RQMOUNNO
Wfalse chatter  food(-	TLQPROOO
Wfalse chatter  food3	TMOOUOOO
Wfalse chatter  seller	WOOOOOOO
Wfalse chatter  unknown1	MNPOXOOO
Wfalse chatter  unknown2	ONROUOOO
Wfalse chatter and food()	KTROPPPP
Wfalse chatter colon #01	LPPPPTPP
Wfalse chatter colon detail	LUSPMPPP
Wfalse chatter comma #01	NPPPPNUP
Wfalse chatter comma #unit	OOPPPQSN
Wfalse chatter comma chatter	VONPOOOP
Wfalse chatter comma detail	PPKRSPPP
Wfalse chatter comma unknown3	VNNPPPOP
Wfalse chatter line food()	OUMPPPPP
Wfalse chatter with a	UPPPOMPP
Wfalse chatter with aunit	UPOPPNOO
Wfalse chatter with food()	ORQOROOO
Wfalse chatter with food2	MRUONOOO
Wfalse chatter with food3	PNTPOPPP
Wfalse chatter()  detail	PNNPUPPP
Wfalse chatter()  food()	NNOPUPPP
Wfalse chatter()  food(-	PKLSWPPP
Wfalse chatter(-  chatter--	RNMOVOOO
Wfalse chatter(-  food-)	SOLOVOOO
Wfalse detail  #05	MOPPPPPU
Wfalse detail  #exact	QPOPONSO
Wfalse detail  #unit	ORQPONTM
Wfalse detail  #w0	MOUPPQQN
Wfalse detail  a	OOPOQPSO
Wfalse detail  aunit	NOPPPOUP
Wfalse detail  chatter	MQNPVPPP
Wfalse detail  detail	JQMPZOOO
Wfalse detail  detail()	OQLPUPPP
Wfalse detail  detail(-	NLJO]PPP
Wfalse detail  food()	KT>MiOOO
Wfalse detail  food(-	PNIO^OOO
Wfalse detail  food1	NONPVPPP
Wfalse detail  food2	JSJO\\OOO
Wfalse detail  food3	JTKPYPOP
Wfalse detail  measure	OQMOSNTO
Wfalse detail  unknown3	MNMOYPPP
Wfalse detail and chatter	NPRPPPPP
Wfalse detail and detail	MMNPYPPP
Wfalse detail and detail()	SOKPSPPP
Wfalse detail and unknown1	MPPPSPPP
Wfalse detail colon detail	OPLPWPPP
Wfalse detail colon food(-	POJPWPPP
Wfalse detail colon food2	OPKPXPPP
Wfalse detail colon food3	OPJPXPPP
Wfalse detail comma #exact	MPPPPOVN
Wfalse detail comma #unit	PPPPPOTO
Wfalse detail comma detail	OPKPXPPP
Wfalse detail comma detail(-	PLNPVPPP
Wfalse detail comma food()	QTGPTPPP
Wfalse detail comma food(-	SMMPTPPP
Wfalse detail comma food3	SRJPQPPP
Wfalse detail comma measure	MORPWNOO
Wfalse detail line food()	PVJPPPPP
Wfalse detail stop #exact	PPPPPNUN
Wfalse detail stop detail	ROMPTPPP
Wfalse detail with food()	MLSOVOOO
Wfalse detail with food(-	PKSPSPPP
Wfalse detail with unknown3	JOXPPPPP
Wfalse detail()  detail	JVMPSPPP
Wfalse detail()  detail(-	NUJPSPPP
Wfalse detail()  food()	LOEOaPPP
Wfalse detail()  food(-	MRMOUPPP
Wfalse detail()  food2	OOKPXPPP
Wfalse detail()  food3	OOLPVPPP
Wfalse detail()  measure	PNPPNVPP
Wfalse detail() and detail	NPLPWPPP
Wfalse detail() and food()	PPMPTPPP
Wfalse detail() comma detail	POLPVPPP
Wfalse detail(-  detail--	OONOWOOO
Wfalse detail(-  food-)	MUIO[ONO
Wfalse detail(-  food--	PNMOYOOO
Wfalse detail(- and food-)	OKPPVPPP
Wfalse detail--  food-)	OLNPXPPP
Wfalse energy  #exact	UPPPPKPP
Wfalse energy  chatter	ULPPPPPP
Wfalse energy  food()	MSMPSPPP
Wfalse energy  unknown3	ULPPPPPP
Wfalse energy comma #exact	SPPPPNPP
Wfalse energy comma food()	NUNPPPPP
Wfalse food()  #0.02	XOPPMNPO
Wfalse food()  #01	OPQPMOUP
Wfalse food()  #02	UPOPOONP
Wfalse food()  #04	RPQPKOTP
Wfalse food()  #05	SONPKPVO
Wfalse food()  #exact	ROOOPLRR
Wfalse food()  #unit	QOPPMNUP
Wfalse food()  #w0	PPSPOMRO
Wfalse food()  #w1size	PPPPNKWP
Wfalse food()  asize	NPPPOLXP
Wfalse food()  aunit	OPOPNSSO
Wfalse food()  chatter	YOROIPOO
Wfalse food()  chatter()	XNNPNOPP
Wfalse food()  detail	XOQQIOOO
Wfalse food()  detail(-	PRSPMPOP
Wfalse food()  energy	OPQPMPRS
Wfalse food()  food()	PMUOSOOO
Wfalse food()  food1	SNQOQOOO
Wfalse food()  food2	SPPOROOO
Wfalse food()  measure	POPOVMNQ
Wfalse food()  measure()	PNOPWPMO
Wfalse food()  unknown1	ZQQOGOOO
Wfalse food()  unknown2	YNNOOOOO
Wfalse food()  unknown3	TOSQLOOO
Wfalse food() and #unit	OOOPOXMN
Wfalse food() and a	RPOPOQOP
Wfalse food() and detail(-	OMPOVOOP
Wfalse food() and food(-	PMRPROOO
Wfalse food() and measure	TPRPMPNO
Wfalse food() and unknown1	TOPONPPP
Wfalse food() and unknown2	ZNOPJPPP
Wfalse food() and unknown3	NOTOQOPP
Wfalse food() colon #01	KPOPNRWP
Wfalse food() colon #02	NPOPOPTP
Wfalse food() colon detail	TNSPKPPP
Wfalse food() colon detail(-	POTPMPPP
Wfalse food() colon food()	OQUPLPPP
Wfalse food() colon food(-	PMVPNPPP
Wfalse food() colon seller	LOOPVPPP
Wfalse food() comma #0/00	PPNPPRMT
Wfalse food() comma #02	TPOPPMKV
Wfalse food() comma #exact	OPOPOQMU
Wfalse food() comma #w0	RPPPQNMS
Wfalse food() comma #w2	PPPPOSKT
Wfalse food() comma chatter	TNROOOOO
Wfalse food() comma chatter(-	PTQPMPPP
Wfalse food() comma detail	QNXPKOOO
Wfalse food() comma detail()	NPYPKPPP
Wfalse food() comma food()	QNVOPOOO
Wfalse food() comma food(-	OOUPMPPP
Wfalse food() comma food1	XNPOMOOO
Wfalse food() comma food2	QNTOOOOO
Wfalse food() comma food3	RPVOKOOO
Wfalse food() comma measure	NNQOPVNP
Wfalse food() comma measure(-	ONVPNOPP
Wfalse food() comma seller	UOOPOPPP
Wfalse food() comma unknown1	VOOPNPPP
Wfalse food() comma unknown3	RLVPNPPP
Wfalse food() line detail	NXLPOPPP
Wfalse food() line food()	OPTPOPPP
Wfalse food() line measure	NOOPPWOO
Wfalse food() stop #unit	OOPPPNSR
Wfalse food() stop chatter	WMPONOOO
Wfalse food() stop detail(-	OUNPNPPP
Wfalse food() stop food()	PYMOKPPP
Wfalse food() stop food(-	PWLPNPPP
Wfalse food() stop measure	QOQPNNMU
Wfalse food() stop unknown1	XOOOMOOO
Wfalse food() with #02	MPOPOWNP
Wfalse food() with #exact	PPPPPUMP
Wfalse food() with #unit	TOOPORNO
Wfalse food() with #w1	MPOPOUOP
Wfalse food() with a	MOOPTROP
Wfalse food() with chatter	WOMOOOOO
Wfalse food() with detail	OQUONOPP
Wfalse food() with food()	SRSOMOOO
Wfalse food() with food3	SMTONOOO
Wfalse food() with measure	RNTPMSNO
Wfalse food() with unknown2	VNROMOOO
Wfalse food(-  chatter--	POMOXONO
Wfalse food(-  detail--	ONNPWOOP
Wfalse food(-  food-)	SPONXNMN
Wfalse food(-  food--	RNOOVOOO
Wfalse food(-  measure--	OOOOVOOO
Wfalse food(- and food--	OJNO\\OOO
Wfalse food-)  #0.002	SPOPOPOP
Wfalse food-)  #01	PPPPNLVP
Wfalse food-)  #01size	OPPPNOSP
Wfalse food-)  #02	QPQPNTMP
Wfalse food-)  #03	QPPPMPSP
Wfalse food-)  #unit	OORPNLWN
Wfalse food-)  #w2	UQOPPQIP
Wfalse food-)  asize	TPPPOPMP
Wfalse food-)  chatter	]RROBOOO
Wfalse food-)  chatter(-	SRTPIPOP
Wfalse food-)  detail	VQTQGOOO
Wfalse food-)  detail()	MTWPJPPP
Wfalse food-)  detail(-	PRSPMPPP
Wfalse food-)  food()	OQXOKOOO
Wfalse food-)  food(-	PSTPJPOP
Wfalse food-)  food1	UROPLPOP
Wfalse food-)  food2	VOPONPOO
Wfalse food-)  food3	XQUPCPOP
Wfalse food-)  measure	PPPPKOXO
Wfalse food-)  milk(-	PMOPVPOP
Wfalse food-)  unknown1	[OROGPOO
Wfalse food-)  unknown2	ZROOHPOO
Wfalse food-)  unknown3	[OQOHPOO
Wfalse food-) and #02	MPPPOWNP
Wfalse food-) and #w2	NOPPOUQO
Wfalse food-) and aunit	VPPPONOP
Wfalse food-) and chatter	VPQPKOPP
Wfalse food-) and detail	RTQPKPPP
Wfalse food-) and food()	PUPONOOO
Wfalse food-) and food(-	OUMPPPPP
Wfalse food-) and measure	NRRPNQOO
Wfalse food-) and unknown1	VOPPMPPP
Wfalse food-) and unknown2	VOOPMPPP
Wfalse food-) colon #exact	PPPPPNUO
Wfalse food-) colon chatter	XPNPLPPP
Wfalse food-) colon detail(-	PMUPOPPP
Wfalse food-) colon food()	QNWOMPOO
Wfalse food-) colon food(-	OLWPOPPP
Wfalse food-) colon food2	POUPNPPP
Wfalse food-) colon measure	RPTPNMOP
Wfalse food-) comma #02	RPPPOTKP
Wfalse food-) comma #unit	POOPPLNX
Wfalse food-) comma chatter	^NMOKOOO
Wfalse food-) comma detail(-	OWPOLOOO
Wfalse food-) comma food()	OVSOKOOO
Wfalse food-) comma food(-	OVQOMOOO
Wfalse food-) comma measure	SOPOKNVO
Wfalse food-) comma measure(-	PUMPOPPP
Wfalse food-) comma unknown1	VOROLPOO
Wfalse food-) comma unknown2	VOOPNOPP
Wfalse food-) comma unknown3	PVNPNPPP
Wfalse food-) line #exact	PPPPPTMP
Wfalse food-) line detail(-	OXLONOPP
Wfalse food-) line unknown3	QTOOOOPP
Wfalse food-) stop #exact	OPPPPTNO
Wfalse food-) stop chatter	WONOOPOO
Wfalse food-) stop detail(-	OSRPNPPP
Wfalse food-) stop food(-	OVQOLOOO
Wfalse food-) stop unknown2	OOUPOPPP
Wfalse food-) stop unknown3	LXNPOPPP
Wfalse food-) with #02	OPOPPTNP
Wfalse food-) with #exact	OPOPPWKP
Wfalse food-) with #unit	OOOPPYKO
Wfalse food-) with #w0	OONPPVNP
Wfalse food-) with chatter	XMQOMOOO
Wfalse food-) with chatter(-	RSNONPPP
Wfalse food-) with detail()	NTRPNPPP
Wfalse food-) with detail(-	ONTOQOPO
Wfalse food-) with food()	ROXOMOOO
Wfalse food-) with food(-	OQTONOPO
Wfalse food-) with food1	OQUPMPPP
Wfalse food-) with food2	SPSOLOOO
Wfalse food-) with food3	WKQOOOOO
Wfalse food-) with measure	UOQPOPNO
Wfalse food-) with unknown1	VNOPMPPP
Wfalse food-) with unknown2	TRNPNPPP
Wfalse food-) with unknown3	VJUONOOO
Wfalse food--  food-)	PMSOUONO
Wfalse food--  food--	PUNPNPPP
Wfalse food-- with detail--	PURPJPPP
Wfalse food1  a	LPPPSQPP
Wfalse food1  chatter	LOOPWPPP
Wfalse food1  detail	PLNPWPPP
Wfalse food1  detail(-	SMMPTPPP
Wfalse food1  food()	SKJOYPPP
Wfalse food1  food(-	NOSPPPPP
Wfalse food1  food2	PMNOXPPP
Wfalse food1  food3	NOUPPPPP
Wfalse food1  measure	UOOPRMPO
Wfalse food1  unknown2	LPPPVPPP
Wfalse food1  unknown3	LROPTPPP
Wfalse food1 and detail	NNTPPPPP
Wfalse food1 comma food3	OONPUPPP
Wfalse food1 with chatter	TPNPPPPP
Wfalse food1 with food()	SKRPQPPP
Wfalse food2  #unit	PPPPRMUM
Wfalse food2  #w1	PPPPTNNP
Wfalse food2  chatter	OONPUPPP
Wfalse food2  detail	VKOPPOPP
Wfalse food2  detail()	NMOPWPPP
Wfalse food2  food()	PMNOXPPP
Wfalse food2  food2	JQOOXPOP
Wfalse food2  measure	QNNPVPOO
Wfalse food2  unknown2	LOOPWPPP
Wfalse food2  unknown3	MMTOSPPP
Wfalse food2 and chatter	KPPPVPPP
Wfalse food2 and food()	QIQPUPPP
Wfalse food2 and food(-	PJPPVPPP
Wfalse food2 colon food3	OPTPMPPP
Wfalse food2 comma #unit	PPPPPPVK
Wfalse food2 comma chatter	KPRPUPPP
Wfalse food2 comma detail	MPPOTPPP
Wfalse food2 comma food()	OLSPRPPP
Wfalse food2 comma food1	MPPPTPPP
Wfalse food2 stop detail	KOOPWPPP
Wfalse food2 with food()	OISPVPPP
Wfalse food2 with food3	MOVPOPPP
Wfalse food3  #01	PPPPRSKP
Wfalse food3  #02	QPRPSNLP
Wfalse food3  #05	NPPPTPOO
Wfalse food3  #unit	SOPPOLTO
Wfalse food3  chatter	KOOPWPPP
Wfalse food3  food()	QKNOXPPP
Wfalse food3  food2	NNNPWPPP
Wfalse food3  food3	PNIO[OOO
Wfalse food3  measure	ROPPSQLO
Wfalse food3  unknown3	LOOPXPPP
Wfalse food3 colon #01	OPPPULOP
Wfalse food3 comma food()	PHWPQPPP
Wfalse food3 stop food()	UISPPPPP
Wfalse food3 with detail(-	PTMPPPPP
Wfalse food3 with food()	PJWPQPPP
Wfalse measure  #02	OPOPUQLO
Wfalse measure  #03	PPOPVNMP
Wfalse measure  #w0	RPPPPLSP
Wfalse measure  #w1	UPPPPNMP
Wfalse measure  food()	QMMPUPOP
Wfalse measure  food(-	NONPUPPP
Wfalse measure  food3	KXPPMPPP
Wfalse measure  measure	PPOOMOST
Wfalse measure  measure()	PNOOLQTS
Wfalse measure  unknown3	NONPUPPP
Wfalse measure comma detail	PPLPUPPP
Wfalse measure()  #exact	OPPPPSJS
Wfalse measure()  detail	NUNPNPPP
Wfalse measure()  food()	QQUPJPPP
Wfalse measure()  food(-	PLVPNPPP
Wfalse measure()  unknown3	WLNPNPPP
Wfalse measure(-  food-)	PMIO[OOO
Wfalse measure-)  food()	POWPIPPP
Wfalse milk()  food()	OHOPZPPP
Wfalse milk(-  milk-)	OMOOWOOO
Wfalse milk-)  food(-	PMOPTPPP
Wfalse seller  #02	OPPPTONP
Wfalse seller  #03	LPPPNQUP
Wfalse seller  #05	MPPPUPOP
Wfalse seller  #w0	NPPPPLWP
Wfalse seller  #w3	OOPPUOOP
Wfalse seller  chatter	LNPPVPPP
Wfalse seller  detail	MLKP]PPP
Wfalse seller  detail(-	PIOPXPPP
Wfalse seller  food()	LJPP[PPP
Wfalse seller  food(-	PGPPZPPP
Wfalse seller  food2	MNNPXPPP
Wfalse seller  food3	MLQPVPPP
Wfalse seller  measure	LOOPXQLP
Wfalse seller  measure(-	PMOPTPPP
Wfalse seller  unknown1	KPPPUPPP
Wfalse seller  unknown2	KPPPUPPP
Wfalse seller  unknown3	LNOPWPPP
Wfalse seller()  food(-	PMNPUPPP
Wfalse seller()  unknown1	LPPPTPPP
Wfalse unknown--  food-)	JPPWOPPP
Wfalse unknown1  #01	UPPPVJLP
Wfalse unknown1  #02	RPPOTOLP
Wfalse unknown1  #w2	SPPPPSKP
Wfalse unknown1  a	WPPPPJPP
Wfalse unknown1  chatter	LOPTRPOO
Wfalse unknown1  detail	MPLWPPPP
Wfalse unknown1  detail(-	QLI[PPPP
Wfalse unknown1  food()	SHF^SPOO
Wfalse unknown1  food(-	SHJ[QPPP
Wfalse unknown1  food2	JNNYRPPP
Wfalse unknown1  food3	KPNYOPPP
Wfalse unknown1  measure	PRORRLNP
Wfalse unknown1  unknown3	JOPWPPPP
Wfalse unknown1 stop #01	QPPPTMOP
Wfalse unknown1 stop detail(-	PLPPTPPP
Wfalse unknown1 with food()	YMMOOPPP
Wfalse unknown2  #02	WPPPPMMP
Wfalse unknown2  #03	SPPPTNLP
Wfalse unknown2  chatter	JQOSTPPP
Wfalse unknown2  detail	QQMOTPPP
Wfalse unknown2  energy	XPPPPPKL
Wfalse unknown2  food()	RIFYXPPP
Wfalse unknown2  food2	MQQRPPPP
Wfalse unknown2  food3	PSLPRPPP
Wfalse unknown2  measure	NOOPRUNO
Wfalse unknown2  measure()	TOPOPRMP
Wfalse unknown2  unknown2	POOPTPPP
Wfalse unknown2 and food()	WLOPOPPP
Wfalse unknown2 and unknown2	LPNPWPPP
Wfalse unknown2 comma detail	TLPPPPPP
Wfalse unknown2 comma food(-	OTMPPPPP
Wfalse unknown2 stop #02	NPPPPRPP
Wfalse unknown2 stop detail	SNPPPPPP
Wfalse unknown2 with a	KPPPPVPP
Wfalse unknown2 with detail	NLVPOPPP
Wfalse unknown2 with food()	LL[PNPPP
Wfalse unknown2 with food(-	PKVPPPPP
Wfalse unknown2 with food3	MMXPOPPP
Wfalse unknown3  #03	SPPPTLNP
Wfalse unknown3  #04	VOPPONNP
Wfalse unknown3  #w3	UOPPNLRP
Wfalse unknown3  detail()	TMOPRPPP
Wfalse unknown3  detail(-	MOTOQPPP
Wfalse unknown3  food()	NLOQVPPP
Wfalse unknown3  food3	RLHO\\OOP
Wfalse unknown3  measure	OOQPTPMO
Wfalse unknown3  unknown1	JPSPTPPP
Wfalse unknown3 colon food3	OPWPKPPP
Wfalse unknown3 comma food(-	PWMPMPPP
Wfalse unknown3 line food()	PSOPOPPP
Wfalse unknown3 line food(-	PQOPPPPP
Wfalse unknown3 with detail(-	PTLPPPPP
Wfalse unknown3 with unknown3	UMOPPPPP
Wtrue #w1 with food()	PULPPPPP
Wtrue chatter  #w0	NPPPPRSM
Wtrue chatter  #w2	NOPPPUOP
Wtrue chatter  a	TPPPQLPP
Wtrue chatter  aunit	YPPPPLLP
Wtrue chatter  energy	QPPPPPVJ
Wtrue chatter  food()	NQXMNOOP
Wtrue chatter  food(-	HTVONPPP
Wtrue chatter  measure	XPOPPMLO
Wtrue chatter with food()	PUJPSPPP
Wtrue chatter()  food()	PUPPLPPP
Wtrue detail comma food3	OPUPLPPP
Wtrue detail()  chatter	UPPPKPPP
Wtrue detail()  food()	PWRPGPPP
Wtrue detail() stop food()	PKPPVPPP
Wtrue detail() stop food(-	PMPPTPPP
Wtrue detail() stop unknown1	LPPPTPPP
Wtrue food()  #02	KPPPMPYP
Wtrue food()  #02size	PPPPOLVP
Wtrue food()  #03	LPPPML\\P
Wtrue food()  #04	LPPPMRUP
Wtrue food()  #unit	OPPPOULR
Wtrue food()  #w0	OPNPOUNS
Wtrue food()  #w2	MOOPKOZP
Wtrue food()  chatter	bONPBPOP
Wtrue food()  chatter(-	PTRPKPPP
Wtrue food()  detail	XLRPKPPP
Wtrue food()  detail()	OOWPLPPP
Wtrue food()  detail(-	PXOPJPPP
Wtrue food()  energy	PPPPPPJW
Wtrue food()  food()	Nb\\O6PPP
Wtrue food()  food(-	PWVPDPPP
Wtrue food()  food1	SPQPLPPP
Wtrue food()  food2	TRTPFPPP
Wtrue food()  food3	OOXPJPPP
Wtrue food()  measure	OPQPJYNO
Wtrue food()  unknown2	]ONPHPOP
Wtrue food()  unknown3	MTTPLPPP
Wtrue food() and aunit	LNPPPWOP
Wtrue food() and chatter	WMNPOPPP
Wtrue food() and detail	UONPPPPP
Wtrue food() and detail(-	PRTPLPPP
Wtrue food() and food()	QVOPKPOP
Wtrue food() colon #02	MPOPPOUP
Wtrue food() colon #exact	PPPPPMOU
Wtrue food() colon unknown3	MOUPOPPP
Wtrue food() comma #02	OPPPPMUP
Wtrue food() comma #exact	OPPPPMTQ
Wtrue food() comma detail	RNUPLPPP
Wtrue food() comma detail(-	RMPPRPPP
Wtrue food() comma food(-	POOQQPPP
Wtrue food() comma food1	VPOPKPPP
Wtrue food() comma unknown1	OPPPRPPP
Wtrue food() comma unknown2	MPUPOPPP
Wtrue food() stop chatter	MPUPOPPP
Wtrue food() stop food()	PWLPMPPP
Wtrue food() with a	VPPPOKPP
Wtrue food() with chatter	KNUPSPPP
Wtrue food() with food(-	OVKOROPO
Wtrue food() with food1	WOOPMPPP
Wtrue food() with food2	UNMPQPPP
Wtrue food() with food3	QXJPOPPP
Wtrue food() with unknown3	NRQPPPPP
Wtrue food(-  food-)	OVRPIPPP
Wtrue food(-  food--	PNVPKPPP
Wtrue food(- and food--	PUPPKPPP
Wtrue food(- with food-)	NKNPZPOP
Wtrue food-)  #01	OPPPOSPP
Wtrue food-)  #01size	PPPPOULP
Wtrue food-)  #02	KPQPMH\`P
Wtrue food-)  #03	SPPPNMSP
Wtrue food-)  #04	RPPPLPSP
Wtrue food-)  #w2	OOOPMQUP
Wtrue food-)  #x3	PPPPPPQP
Wtrue food-)  aunit	NPPPONUP
Wtrue food-)  chatter	\\SMPEPPP
Wtrue food-)  chatter()	NVOPOPOP
Wtrue food-)  chatter(-	PUPPLPPP
Wtrue food-)  detail	MTWOJPOP
Wtrue food-)  detail(-	PZNPIPPP
Wtrue food-)  food()	Q[WP>PPP
Wtrue food-)  food(-	OWUPEPPP
Wtrue food-)  food2	SOTPKPPP
Wtrue food-)  food3	SQSPIPPP
Wtrue food-)  measure	PPTPKSOP
Wtrue food-)  unknown2	ZOOPIPPP
Wtrue food-)  unknown3	OVTPHPPP
Wtrue food-) colon detail	OOXPKPPP
Wtrue food-) comma #exact	PPPPPWKO
Wtrue food-) comma #unit	OPOPPQSM
Wtrue food-) comma chatter	MOUPPPPP
Wtrue food-) comma detail	MOTPQPPP
Wtrue food-) comma food()	RVMPLPPP
Wtrue food-) comma food2	NPWPLPPP
Wtrue food-) comma measure	QONPSPLT
Wtrue food-) comma unknown3	OVNPNPPP
Wtrue food-) stop food()	PUNPNPPP
Wtrue food-) with detail	NRSPNPPP
Wtrue food-) with food()	PVOPMPPP
Wtrue food-) with food3	MVNPOPPP
Wtrue food--  food-)	PSSPJPPP
Wtrue food-- with food--	PNOPUPPP
Wtrue food2  detail	PNSPOPPP
Wtrue food2  measure	OTPPRLPP
Wtrue food2 comma unknown2	MPTPPPPP
Wtrue food2 with food()	OULPOPPP
Wtrue food2 with food2	NONPWPPP
Wtrue food3  chatter	TPPPMPPP
Wtrue food3  detail	ROKPTPPP
Wtrue food3  food()	OPRTKPPP
Wtrue measure  #02	PPPPNIZP
Wtrue measure  detail	TORPJPPP
Wtrue measure  food()	PUUPFPPP
Wtrue measure  food2	IOZPMPPP
Wtrue seller  #04	NPPPTPOP
Wtrue seller  #unit	OPPPVQJP
Wtrue seller  #w0	PPPPTOMQ
Wtrue seller  chatter	JOPPWPPP
Wtrue seller  chatter(-	PPPPQPPP
Wtrue seller  detail	NONPUPPP
Wtrue seller  detail(-	PLPPUPPP
Wtrue seller  food()	OLOPVPPP
Wtrue seller  food(-	PJOPWPPP
Wtrue seller  food3	NNOPVPPP
Wtrue seller  measure	NNOPXOMP
Wtrue seller  unknown1	KPPPVPPP
Wtrue seller  unknown3	LOPPUPPP
Wtrue unknown1  food(-	NVPPMPPP
Wtrue unknown2 with unknown2	MPPPTPPP
Wtrue unknown2 with unknown3	NTNPPPPP
Wtrue unknown3 comma food(-	PKUPPPPP
Wundefined ^  #0/000	TNPPPOPP
Wundefined ^  #exact	PNPPPSOP
Wundefined ^  detail	PTOPOOPP
Wundefined ^  food()	RUNOONOO
Wundefined ^  food3	PUOPONPP
Wundefined ^  seller	QUPPOMPO
Wundefined ^ with a	UPPPPLPP
X#0.002 food-)	PLPPUPPP
X#0.002 measure	OPPPTPMP
X#0.003 #0.003	VMPPOOPP
X#0.003 food()	KVPPPPPP
X#0/00 #0/00	OMNOOTSP
X#0/00 unknown3	VJPPPPPP
X#0/000 #0/000	UNOPPOPP
X#00 #00	XNOOONOO
X#01 #01	SMNOPVNO
X#01 #02	WPPPOSIP
X#01 #02size	PPPPPULP
X#01 #exact	SPPPOSMO
X#01 food(-	NULOSPOP
X#01 food-)	OSRPMPPP
X#01 food2	TKSOOPPP
X#01 measure()	NPPPTPOO
X#01size #01size	OMPPPXNP
X#02 #01	RPPPOZFP
X#02 #02	RMNOMXOO
X#02 #03	XRPPNMLP
X#02 #exact	PPPPO[IM
X#02 #unit	ORPPOXFR
X#02 #w0	NNOPTVLN
X#02 #w1	PPOPPLUP
X#02 #w2	RPNPNTOP
X#02 a	MPPPNVPP
X#02 chatter	QSOOOPOP
X#02 chatter(-	KWOPPPPP
X#02 detail	PXMOMPPP
X#02 detail()	SVKPOPOP
X#02 detail(-	QXPPIOOP
X#02 food()	RWONMOOO
X#02 food(-	PZNNLOOO
X#02 food1	SWNPHPPP
X#02 food2	MVNPROOP
X#02 measure	SQTPPPJO
X#02 seller	MTTPMPPP
X#02 unknown2	NVNPPPOP
X#02 unknown3	OUPOMPOP
X#02size #02size	NMOPPUQP
X#03 #01	PPPPPSNP
X#03 #02	OPPPNRRP
X#03 #03	SOOOOUMO
X#03 #w0	SPPPRTIP
X#03 detail	JQUPQPPP
X#03 detail()	OUMPOPPP
X#03 food()	OVQNMPPP
X#03 food(-	NVMPPPPP
X#03 food-)	ONOPUPPP
X#03 food2	OTPPOPPP
X#03 food3	USMPLPPP
X#03 measure	ONOPPUOP
X#04 #03	TPPPPPMP
X#04 #04	UNNOPSNO
X#04 a	NPPPPSPP
X#04 chatter	ULPPPPPP
X#04 food()	KSPPRPPP
X#05 #05	WNOOOPOO
X#05 a	KPPPPUPP
X#05 aunit	SPPPPPKR
X#05 measure	SPPPMPQP
X#05 unknown3	OPNPTPPP
X#exact #01	PPPPOULP
X#exact #01size	PPPPPULP
X#exact #02	KOPPOXOP
X#exact #exact	NMNONfEO
X#exact #unit	PPNPO]GP
X#exact #w0	NOOPOTOR
X#exact aunit	VPPPPKOP
X#exact chatter	TTOQIPOP
X#exact chatter(-	OPNOVOOO
X#exact detail	SPTNMOOO
X#exact detail()	MRPPSPPP
X#exact detail(-	OKVOUOOO
X#exact detail--	ONMPXOPO
X#exact food()	LOWNTOOO
X#exact food(-	OLVOROOO
X#exact food-)	MLLO_OOO
X#exact food--	OGMOaOOO
X#exact food2	LPVOPOOO
X#exact food3	LPUOQPOO
X#exact measure	PQPPSRLO
X#exact unknown2	JSXPLPPP
X#exact unknown3	NUROOOOO
X#unit #01	PPPPOVLP
X#unit #02	PSPPSOLP
X#unit #03	UPPPNRLP
X#unit #05	JRPPVPOP
X#unit #exact	OOPPQVLO
X#unit #unit	OLMNN\`KP
X#unit #w3	OPPPVMOP
X#unit detail	IUNOVPOO
X#unit detail(-	OTNOROOO
X#unit food()	NSOOSOOO
X#unit food-)	PPTPMPOP
X#unit food1	MTNPSPPP
X#unit food2	KUNOTPOP
X#unit food3	KUKPVPOP
X#unit measure	VSOPSKJO
X#unit seller	JWPPPPPP
X#unit unknown2	LTNPRPPP
X#w0 #02	UPPPPKPP
X#w0 #w0	RONONQQQ
X#w0 #w3	UPPPPLPP
X#w0 a	WPPPPJPP
X#w0 detail	JSQSOPPP
X#w0 food2	KTNPTPPP
X#w0 measure	PPPPUPKP
X#w0 unknown3	RONPRPPP
X#w0size #w0size	NLPPNYOP
X#w1 #w1	PNOOPVOO
X#w1 chatter	YMOPMPPP
X#w1 detail	KPTPQPPP
X#w2 #w2	NPOONTRQ
X#w2 a	TPPPPMPP
X#w2 detail()	RPNPQPPP
X#w2 detail(-	PTOPOPPP
X#w2 food()	SPNOSOOO
X#w2 food(-	NWKPQPPP
X#w2 food2	QORPNPPP
X#w3 #w3	PLOONVSO
X#w3 chatter	LUPPPPPP
X#w3 food()	ONOPUPPP
Xa #01	TPPPSOJP
Xa #02	XPPPPNKP
Xa #04	WOOPNPNP
Xa #unit	TPPPTOJO
Xa #w0	NPPPNOUP
Xa a	NNOOL[PO
Xa chatter	ZJOOPOOO
Xa detail	RPNOROOO
Xa detail()	RRNPPOPP
Xa detail(-	NOUOPOOO
Xa food()	SQPMROOO
Xa food(-	NURONOOO
Xa food-)	RNLOVOOO
Xa food2	USMOOOOO
Xa food3	OSQPNPOP
Xa measure	MPQOPPTO
Xa measure()	LNPPRTRO
Xabout #03	KPPPPUPP
Xabout #04	MPPPPTOP
Xabout chatter	UOOPOPPP
Xadded chatter	SOOPPPPP
Xaexact aexact	NMPPOXPP
Xafter food()	NOUPOPPP
Xair food()	LUOPQPPP
Xall food(-	PSOPNPPP
Xalso chatter	VONPMPPP
Xamul food()	PLOPUPPP
Xasize #w1	JPPPPPVP
Xasize asize	MLOOOYQO
Xasize food()	PSQPMPPP
Xasize food2	QLRRPPPP
Xasize measure	VPPPMOPO
Xat a	NPPPPSPP
Xat detail	XGQPPPPP
Xat food2	UNPPMPPP
Xat unknown1	MPPPSPPP
Xat unknown2	YMOPMOOP
Xate #02	MPPPPPSP
Xate #03	KPPPPRSP
Xate a	IPPPPXPP
Xate chatter	VONOOPPP
Xate detail(-	SKSPNPPP
Xate food()	K[IOQPPP
Xate measure	NNOPOTRP
Xate unknown2	TPOPMPPP
Xaunit #04	JTPPUOOP
Xaunit #05	JUPPRPPP
Xaunit a	SPPPRLOP
Xaunit aunit	OKNNM]QO
Xaunit detail	TPNOPOOP
Xaunit food(-	MSROQOOO
Xaunit food1	RTNOOPOO
Xaunit food2	KSQPRPPP
Xaunit unknown3	NTOPQPPP
Xbarista chatter	MPTPPPPP
Xboss food()	WJPPPPPP
Xbought aunit	TPPPPLPP
Xbreakfast aunit	JPPPPVOP
Xbreakfast chatter	WLOPOOPP
Xbreakfast chatter(-	LWPPOOPP
Xbreakfast detail(-	OMTPPPPP
Xbreakfast food()	JVVQJPPP
Xbrekky food()	OUQPKPPP
Xbrunch a	KPPPPUPP
Xbrunch food(-	NVPPLPPP
Xbrunch food-)	PUPPKPPP
Xbrunch food2	TMOPPPPP
Xby detail	LTPPPPPP
Xcant food()	VKPPPPPP
Xcanteen food()	OZNOKPPP
Xchippy chatter	LTPPPPPP
Xclub chatter	LUPPOPPP
Xcombo chatter	LVPPNPPP
Xcome food()	OOWPKPPP
Xcu chatter	LTPPPPPP
Xcut #02	NPPPTOOP
Xcut chatter	IQTPRPPP
Xcut measure	QOPPUOLO
Xcut unknown3	MOOPUPPP
Xdad food(-	VJPPPPPP
Xday #03	RPPPPNPP
Xdessert chatter	RMPPRPPP
Xdetail #01	PPPPOIYP
Xdetail #03	SPRPPLOP
Xdetail #05	SPOPMPSO
Xdetail #exact	TPOPNC^N
Xdetail #unit	QQPPOITR
Xdetail #w0	MONPNUWL
Xdetail a	LOPOPTSO
Xdetail aunit	QOOOOOTO
Xdetail chatter	TNOQOPOO
Xdetail detail	UOSNRMNN
Xdetail detail()	NSRNUMNN
Xdetail detail(-	O[SMNLNN
Xdetail detail--	OSNOUOOO
Xdetail energy	NPOPOPXM
Xdetail food()	MRTOQOOO
Xdetail food-)	OQNOUOOO
Xdetail food--	QLNOYOOO
Xdetail food3	PSNPPPOP
Xdinner chatter	[HOPNPPP
Xdinner detail	QNRPPPPP
Xdinner detail(-	NVNPNPPP
Xdinner food()	NTRPMOPP
Xdinner food2	TLPPPPPP
Xdipped food()	MQQPRPPP
Xdirty food()	POVPKPPP
Xdont a	SPPPPNPP
Xdrank chatter	VMPPNPPP
Xeasy chatter	UNOPNPPP
Xeat chatter	JVPPPPPP
Xeat food()	PKOPVPPP
Xenergy energy	OLOONRQV
Xenergy food()	VJQPOPPP
Xenergy food(-	RJTPPPPP
Xevening chatter	TOPPNPPP
Xeveryone food()	WJPPPPPP
Xeverything chatter	JRUPPPPP
Xfilled chatter	HOOP[PPP
Xfilled food()	PMIPZPPP
Xfinely chatter	MPVPNPPP
Xfinished chatter	UNPPNPPP
Xfood #0.003	TPOPOPOP
Xfood #0/000	SOPPOPOP
Xfood #01	ROPONLWO
Xfood #01size	OPOPNNVP
Xfood #02	QOOONOVP
Xfood #02size	PPPPOLWP
Xfood #03	SOOOMOTO
Xfood #04	QOQOLNWO
Xfood #05	UNPONOSN
Xfood #exact	SONOODYT
Xfood #unit	PNNOMN[O
Xfood #w0	QPROLMRS
Xfood #w1size	OONPNPVP
Xfood #w4	VOOOOONP
Xfood #x1	OOOPNPVP
Xfood #x2	NOOPNOWP
Xfood #x3	OOPPNPUP
Xfood a	TOOORNOO
Xfood chatter	UOSOOONO
Xfood chatter()	UQROLOOO
Xfood chatter(-	SMVOMOOO
Xfood chatter--	NOKO[OOO
Xfood detail	SPSQLONO
Xfood detail()	NOYOMOOO
Xfood detail(-	NQYPLOOO
Xfood detail--	OLSPTOOO
Xfood food()	QUXPMLLL
Xfood food(-	MYXNNLMM
Xfood food-)	PTTNSMMM
Xfood food--	OUONTNNN
Xfood food1	SNTORNNO
Xfood food2	QQVQLONN
Xfood food3	UNUPMONN
Xfood measure	QNPOMMXP
Xfood measure()	SONOQNSP
Xfood measure(-	QOVOMOOO
Xfood seller	ZLQOMONO
Xfood seller(-	OPUPMPPP
Xfood unknown--	SOMPRPOP
Xfood unknown1	YQLONOOO
Xfood unknown2	WQSPJONO
Xfood unknown3	TNVRLNNN
Xfood1 a	QPPPSLPP
Xfood1 detail	RKPPSPPP
Xfood1 food()	SJTOQPPP
Xfood1 food(-	SJRPRPPP
Xfood1 food1	RQTOQMNO
Xfood1 measure	SOOPWLNO
Xfood2 #0.02	VNPPPNPO
Xfood2 #exact	NPPPOMVO
Xfood2 a	RPPPTKPP
Xfood2 food()	SIRPRPPP
Xfood2 food2	SQUNQLNN
Xfood2 food3	NLUPRPOP
Xfood2 measure	NPOPQTNP
Xfood2 unknown1	KPPPVPPP
Xfood2 unknown2	KPRPTPPP
Xfood3 #02	JPPPTUMP
Xfood3 #exact	NPPPSOQP
Xfood3 #unit	OPPPOJYO
Xfood3 #w2	NOOPVPNP
Xfood3 food()	NOVPNPPP
Xfood3 food(-	RNSPNPPP
Xfood3 food2	TPLPQPPP
Xfood3 food3	RPUNSMNN
Xfood3 measure	LOOPXRIR
Xfood3 unknown1	IPPPWPPP
Xfor #exact	KPPPPVOP
Xfor detail	YJNPPPPP
Xfor detail(-	OVKPQPPP
Xfor food(-	LXPMOOPP
Xfor food--	OUNPNOPP
Xfor food2	RMUPLPPP
Xfor food3	LTPPPPPP
Xfor measure	OPNPTSMP
Xfor unknown2	ZLOPMPPP
Xfor unknown3	XHPPPPPP
Xfridge food()	MUOPNPPP
Xfrom chatter	EPSPXPPP
Xfrom detail	OPKPVPPP
Xfrom food()	RPLPRPPP
Xgoing food()	UMPPPPPP
Xgot chatter	XMOPMPPP
Xgot food(-	IWPPQPPP
Xgs chatter	HXPPPPPP
Xgujju chatter	LTPPPPPP
Xgujju food()	PMVPNPPP
Xhad #03	LPPPPPTP
Xhad #w0	MPPPPPPT
Xhad #w1	JOPPPQWP
Xhad #w2	LOPPPTQP
Xhad a	HPPPPYPP
Xhad aunit	JOPPPVNS
Xhad chatter	YLOPMPPP
Xhad food()	E_LPQOPP
Xhad food(-	LWNPPOPP
Xhad measure	KPSPORQP
Xharajuku food()	PNWPKPPP
Xhe a	VPPPPJPP
Xhe food()	XIOPPPPP
Xhong chatter	JTPPRPPP
Xi #01	JPPPPPVP
Xi #02	JPPPPSTP
Xi #exact	MPPPPYLO
Xi #unit	MOOOPTRO
Xi #w0	OOOPRSMQ
Xi #w2	ONOOOTSO
Xi #w3	ONOOOVPO
Xi a	JPPPOVRP
Xi asize	IPPPPPXP
Xi chatter	_MPOJNOO
Xi detail	XPMONOOO
Xi detail()	[JPONOOO
Xi detail(-	MXOOQNOO
Xi energy	MPPPPPVM
Xi food()	KYOQRNNO
Xi food(-	I^KPRNOO
Xi food-)	RJPOXOOO
Xi food--	OVQOMOOO
Xi food1	XLNOQOOO
Xi food2	XKOOQOOO
Xi unknown1	]MOOKOOO
Xi unknown2	bHNOLOOO
Xi unknown3	ZLMOOOOO
Xim a	WPPPPJPP
Xim food()	ULOPPPPP
Xindividual chatter	LPOPUPPP
Xinnocent chatter	KUPPPPPP
Xinside chatter	MUNPOPPP
Xit #exact	RPPPPJTP
Xits chatter	TOOPNPPP
Xits food()	POTPLPPP
Xjust #w2	PPPPPMTP
Xjust a	MPPPPSPP
Xjust chatter	TPOPNPPP
Xjust detail	OQNPSPPP
Xjust detail(-	ORQPNPPP
Xjust food()	JUUONPPP
Xkind detail(-	OPUPLPPP
Xlast chatter	TNPPOPPP
Xleft #w0	QPOPPNNT
Xlightly chatter	KPRPSPPP
Xlike #03	HPPPPRSS
Xliterally food()	OOVPMPPP
Xlondon chatter	ITPPSPPP
Xlong chatter	LRPPSPPP
Xlouisa chatter	KUPPPPPP
Xlunch #exact	PPPPPTMO
Xlunch #w0	TPRPPMNO
Xlunch a	JPPPPVPP
Xlunch aunit	MPPPOUOP
Xlunch chatter	NOPPUOPP
Xlunch food()	MUFN[OPP
Xlunch food(-	KYMPQPPP
Xlunch food-)	OLNPYPPP
Xlunch food1	SPOPOPPP
Xlunch food2	PPKPWOPP
Xmacro macro	UNOPOOOP
Xmade a	VPPPPKPP
Xmade asize	SPPPPMPP
Xmade chatter	WKOPPPPP
Xmaking food()	TLPPPPPP
Xmanner chatter	LUPPPPPP
Xmarigold chatter	LTPPPPPP
Xmaybe #w3	IPPPPRVP
Xmaybe #w4	JPPPPPWP
Xmeal #02	WPPPPJOP
Xmeal #exact	PPPPPLUP
Xmeal chatter	UNPPMPPP
Xmeal chatter(-	RNPPPPPP
Xmeasure #exact	OPPPPKST
Xmeasure #unit	PRSPPNKR
Xmeasure #w1	PPPPPTMP
Xmeasure chatter(-	PUPPKPPP
Xmeasure detail	JOZQMPPP
Xmeasure detail(-	PMRPQPPP
Xmeasure food()	QKTORPOP
Xmeasure food(-	SITPQPPP
Xmeasure measure	VNQNMQNQ
Xmeasure measure()	OSOOMSOQ
Xmeasure measure(-	N[TOLLNN
Xmeasure measure--	ONOOXOOO
Xmeasure milk(-	PNNPVPOP
Xmeasure milk-)	ONOPUPOP
Xmeasure unknown1	UPOPLPPP
Xmilk milk(-	OXPPMNPP
Xmom chatter	WJPPPPPP
Xmom food(-	KTOPRPPP
Xmorning chatter	VLPPOPPP
Xmorning chatter(-	NTPPPPPP
Xmorning food()	SOQPMPPP
Xmostly food()	LMXPPPPP
Xmtr chatter	LTPPPPPP
Xmy #exact	IPPPPXQO
Xmy #w1	LPPPPUPP
Xmy aunit	HPPPPYPP
Xmy chatter	^IOPKPPP
Xmy chatter(-	VLPPNPPP
Xmy detail()	YHPPPPPP
Xmy measure	UPPPNNOP
Xmy unknown2	YKPPNPPP
Xnan food()	LSRPOPPP
Xneed food()	UNLPPPPP
Xnew chatter(-	OKUPRPPP
Xnew food()	QKPPTPPP
Xnice chatter	SMPPPPPP
Xnice detail	PKVPPPPP
Xnothing chatter	TPNPNPPP
Xnyonya chatter	KUPPPPPP
Xoff food()	TMPPPPPP
Xoffice food(-	LXOPMPPP
Xoh chatter	UNPPNPPP
Xonly a	GPPPPYPP
Xordered food(-	LTPPPPPP
Xother food1	LOPPVPPP
Xpacked food()	PONPTPPP
Xpan chatter	JUTPMPPP
Xperiod #01	UPPPPKPP
Xpicked a	JPPPPVPP
Xpicked aunit	KPPPPUPP
Xpicked chatter	KOSPSPPP
Xpopped chatter	MPPPTPPP
Xpre chatter	MOPPTPPP
Xpre detail	MPOPTPPP
Xpre food()	KUNPRPPP
Xprepared chatter	IPRQTPPP
Xpub chatter	JSUPNPPP
Xquick #05	LOPPPPPU
Xquick #unit	PPPPPMSP
Xquick chatter	OLPPUPPP
Xreading food()	TNNPPPPP
Xready chatter	FRRPWPPP
Xremedy food()	PLTPQPPP
Xrun food()	ONSRNPPP
Xsabra food()	PLPPTPPP
Xsaffola chatter	LTPPPPPP
Xseller #01	SPPPQQKP
Xseller #02	MPRPWKPP
Xseller #03	HPOPRSTP
Xseller #04	KPRPQPTP
Xseller #exact	OPPPOMUP
Xseller #unit	OPQPQKUO
Xseller #w1	OPVPSLLP
Xseller #w2	NNRPWLOO
Xseller a	JPPPYPNP
Xseller chatter	BTSPXPPP
Xseller detail	HLZSPPOP
Xseller detail()	NMUPRPPP
Xseller detail(-	PONPUPOP
Xseller food()	MMUPRPOP
Xseller food-)	PPMPUPPP
Xseller food2	KRSPRPPP
Xseller food3	OLRPUPOP
Xseller measure	INQPRPWO
Xseller measure()	OOPPUPNO
Xseller measure(-	PJRPUPPP
Xseller seller(-	OZQONMOO
Xseller unknown1	FPWPUPPP
Xseller unknown2	EPOP\\PPP
Xseller unknown3	NILR\\POP
Xshe a	TPPPPLPP
Xshe food()	SNPPPPPP
Xsingle chatter	KOUPRPPP
Xsnack food()	LWTPIPPP
Xsome chatter	XMNPOPPP
Xsome food()	I[PMPPPP
Xsome food(-	NWMPOPPP
Xsomeone food()	KUPPPPPP
Xstole #02	KPPPPUPP
Xstole #03	LPPPPUPP
Xstole chatter	TMPPPPPP
Xstore #unit	PPPPPLUP
Xstore food()	MSTPMPPP
Xstreet food()	MNUPPPPP
Xsuch a	SPPPPMPP
Xsunday food()	LUOPPPPP
Xsuper detail()	PPMPSPPP
Xtable #03	VOPPPLPP
Xtake aunit	TPPPPLPP
Xthanksgiving food()	OSSPLPPP
Xthat a	[PPPPEPP
Xthat food()	VGVONPPP
Xthere #w1	UPPPPKOP
Xthere chatter	TOOPOPPP
Xthere food()	HZPNPPPP
Xthey a	UPPPPKQP
Xthey food()	TMQOOPPP
Xthi detail	UNOPPPPP
Xthi food2	XKNPPPPP
Xthought food()	VKOPPPPP
Xthrew chatter	UONPNPPP
Xto detail	WIPPPPPP
Xtonight a	KPPPPVPP
Xtonight food()	MVMPPPPP
Xtonight unknown3	UKPPPPPP
Xtoo food()	VIPPRPPP
Xtook chatter	WMPPMPPP
Xtried a	TPPPPLPP
Xtwice chatter	MTPPPPPP
Xuh a	JPPPPVPP
Xum #w1	PPPPPUMP
Xum a	KPPPPUPP
Xum chatter	VMOPOPPP
Xum food()	IWRPOPPP
Xunknown1 #03	WPPPPJPP
Xunknown1 #w0	VPNPPOMP
Xunknown1 a	UPPPPLPP
Xunknown1 aunit	UPPPPIRP
Xunknown1 detail	PRMPROOP
Xunknown1 detail(-	VJNRPPPP
Xunknown1 food()	]IKMSOOO
Xunknown1 food(-	SLNQSPPP
Xunknown1 food3	VMOQOPPP
Xunknown1 unknown1	]OONOLNN
Xunknown2 a	YPPPPHPP
Xunknown2 aunit	TPPPPQLP
Xunknown2 chatter	QOOOTPPP
Xunknown2 detail	RLMNWPPP
Xunknown2 detail(-	ROJPUPPP
Xunknown2 energy	SPPPPPQL
Xunknown2 food()	YIMRQPPP
Xunknown2 food(-	ZHOQOPPP
Xunknown2 food3	UONPOPPP
Xunknown2 measure	VROPPJOP
Xunknown2 unknown2	YNTNOLNN
Xunknown3 #01	QPPPSMQP
Xunknown3 #02	QPRPQJRP
Xunknown3 #exact	QPPPNNUO
Xunknown3 #unit	NOPPRLVP
Xunknown3 #w0	OPOPOLWP
Xunknown3 a	VPPPPKPP
Xunknown3 asize	VPPPPJPP
Xunknown3 detail	PMHP[PPP
Xunknown3 energy	WPPPPNPK
Xunknown3 food()	PNRQPPPP
Xunknown3 food(-	TKSOOPOP
Xunknown3 food-)	RLMPVPPP
Xunknown3 unknown3	QXSNMMNN
Xwanted food()	SMPPPPPP
Xwas food()	VKPPPPPP
Xwashed chatter	KPVPOPPP
Xwe a	SPPPPMPP
Xwe chatter	ZJOPMPPP
Xwe food()	MXMOPPPP
Xwe food(-	JWPPPPPP
Xweek #02	WPPPPIPP
Xwell #w1	TPPPPOMP
Xwent chatter	VLPPOPPP
Xwhen #exact	NPPPPTOP
Xwhen chatter	POOOTOOP
Xwhen detail	B]NPSPPP
Xwhen detail()	KWPPPPPP
Xwhen detail(-	NPMPVPPP
Xwhen food()	JUKOYOOO
Xwhen food--	PLOPVPPP
Xwhen food1	MPPPTPPP
Xwhen food2	F[OPRPPP
Xwhich chatter	XONONPOO
Xwhipped chatter	LPTPPPPP
Xwhipped food()	PPMPSPPP
Xwork a	TPPPPLPP
Xyou food()	NOVONPPP
Yabout #03	KPPPPUPP
Yabout #04	GPPPPSVP
Yabout #exact	LPPPPPPU
Yabout #w4	KPPPPRTP
Yabout chatter	XONPMPPP
Yabout food()	TPMOPPPP
Yabout food(-	UKPPPPPP
Yactual food()	UPNLPPPP
Yactually #w2	KPPPPPUP
Yadded a	JPPPPVPP
Yadded detail	LSNPSPPP
Yadded food()	PWLOOPPP
Yaffair food()	MSROOPPP
Yafter #w2	WPPPPOKP
Yafter food3	UPNPOPPP
Yair chatter	LPPPTPPP
Yall detail	RRNPNPPP
Yall food()	VLMORPPP
Yam #02	LPPPPSQP
Yam detail	MRQPPPPP
Yam food()	HXPPPPPP
Yam food(-	OUPPMPPP
Yamul food()	PJOPWPPP
Yany food()	KOPWPPPP
Yare #w2	TPPPPMOP
Yare food()	WKOPPPPP
Yaromatic detail	SLQPPPPP
Yaround #w2	TPPPPPLP
Yaround #w3	VOOPPPMP
Yaround food()	MMYOMPPP
Yas a	TPPPPMPP
Yas food()	ZGQOOPPP
Yat #01	RPPPPSLP
Yat #03	VPPPPMNP
Yat aunit	LPPPPUOP
Yat chatter	SLOPSPPP
Yat detail	VONONPPP
Yat food()	[QJNNOOO
Yat food(-	VKRPOPPP
Yat food3	XONPMPPP
Yat measure	UOOPRPKP
Yat unknown3	SRNOOPOP
Yate #0/00	OPPPPOLW
Yate #01	KPPPPPUP
Yate #02	JPPPPRUP
Yate #03	KPPPPRSP
Yate #w0	MPPPPQPT
Yate #w1	LPPPPQTP
Yate #w2	NOPPPNVP
Yate chatter	SPTPJPOP
Yate detail	SNWPIPPP
Yate detail()	TLVPJPPP
Yate detail(-	RLTPNPPP
Yate food()	KXPOMPPP
Yate food2	TLUPJPPP
Yate measure	MNQPNTRP
Yate measure(-	PULPPPPP
Yate unknown1	WMPPMPPP
Yate unknown2	YONPLOPP
Ybase detail	VPMPMPPP
Ybase food()	PMXOLPPP
Ybase food3	JPVPPPPP
Ybefore food()	WJOOPPPP
Ybetween food()	OLUPQPPP
Ybf food()	NUPPMPPP
Ybirthday food()	KQQPSPPP
Yblue food()	PNNPUPPP
Ybody detail	TNPPPPPP
Ybone food(-	OOMPUPPP
Yboth measure	KPPPOPWP
Ybother food()	VMMPPPPP
Ybought a	VPPPPJPP
Ybought aunit	TPPPPLPP
Ybreakfast chatter	UOPPLPPP
Ybreakfast detail	MUOPOPPP
Ybreakfast detail(-	OOTPPPPP
Ybreakfast food()	LPWONPPP
Ybreakfast food(-	OTOPNPPP
Ybreakfast food-)	QOKPVPPP
Ybrekky food()	NSSPMPPP
Ybrought food()	LTOPQPPP
Ybrought food(-	MVOPPPPP
Ybrunch food(-	PUPPLPPP
Ybrunch food-)	PUOPLPPP
Ybuilt food()	OMUPPPPP
Ybuy food()	YMIPPPPP
Yby #w1	TPPPPPMP
Yby food()	PIXPPPPP
Yby food(-	VJPPPPPP
Ycafe #w0	VPOPPLOP
Ycafe food()	MOUOPPPP
Ycame a	LPPPPTPP
Ycanteen food()	MZOPJPPP
Ycarb food()	PWLPMPPP
Yclass #w2	VPPPPKOP
Yclass a	MPPPPVNP
Yclub food()	QOTPMPPP
Ycombo chatter	TPPPLPPP
Ycombo food()	POVPLPPP
Ycombo food(-	PMYPJPPP
Ycombo food2	OPMPUPPP
Ycombo food3	PMTPPPPP
Ycombo unknown3	ONUPOPPP
Ycomforting detail	WOMPNPPP
Ycomparing food()	VLNPPPPP
Yconsisted detail	YKKPQPPP
Yconsisted food()	NOUOOPPP
Yconsumed detail	OPSSJPPP
Yconsumed food()	POUPLPPP
Ycouch food()	UNNOPPPP
Ycovered food()	LMSPTPPP
Ycovered unknown2	KPSPSPPP
Ycrazy food()	PPKPUPPP
Ycut detail(-	PSOPOPPP
Ycut food()	RTMONPPP
Yday #02	WPPPPLNP
Yday #03	TPPPPNPP
Yday a	KPPPPUPP
Yday food()	SSKPPPPP
Yday food3	LUOPPPPP
Ydessert food(-	PTOPMPPP
Ydevoured detail	TMPPPPPP
Ydid food()	NVOPNPPP
Ydinner #02	SPPPPLRP
Ydinner chatter	TMPPOPPP
Ydinner energy	NOPPPPNV
Ydinner food()	LVOPQPPP
Ydinner food(-	OUOPNPPP
Ydinner food2	SLOPSPPP
Ydipped food()	JVPPQPPP
Ydipped food(-	PYHPPPPP
Ydirty food()	ONUPMPPP
Ydog food()	PUNPMPPP
Ydrank #w0	OPPPPPTN
Ydrank detail	SNVPIPPP
Ydrank food()	PMVPMPPP
Ydrank food2	WKNPPPPP
Ydrank unknown1	VPPPKPPP
Ydrink chatter(-	PLOPWPPP
Ydrink detail	UPLPPPPP
Ydropped food()	MMVPPPPP
Yduring food()	VMMPPPPP
Yeach detail	JPWPPPPP
Yeat chatter	KSPSOPPP
Yeat detail	NPKPXPPP
Yeat food()	PJORUPPP
Yeat food2	KQPTPPPP
Yeating a	LPPPMWPP
Yeating detail(-	SKSPPPPP
Yeating food()	TNPPNPPP
Yeconomic food()	PUNPNPPP
Yended food2	TMPPOPPP
Yenergy food()	POXPJPPP
Yenjoyed #exact	MPPPPTOP
Yenjoyed a	HPPPPXPP
Yenjoyed chatter	OOLPXPPP
Yenjoyed chatter(-	LTNPSPPP
Yenjoyed detail	QLMOYOOO
Yenjoyed detail(-	NORPRPPP
Yenjoyed food()	NMHObOOO
Yenjoyed food(-	LTKOXOPP
Yenjoyed food-)	ONOPUOPP
Yenjoyed food--	PLOPVPPP
Yenjoyed food2	JTLOXPPP
Yenjoyed food3	MQLOXOOO
Yenjoyed measure	LORPTQNO
Yenjoyed unknown1	LPPPUPPP
Yenjoyed unknown2	VLOPPPPP
Yer food()	MWOPMPPP
Yeverything food()	MOOPUPPP
Yface food()	SKQPPPPP
Yfarmer food()	PPMPTPPP
Yfilled detail(-	PLWPOPPP
Yfilled food()	NKQOYPOO
Yfilled food(-	PMSPQPPP
Yfilled food3	LQUPPPOP
Yfilled unknown1	KPPPUPPP
Yfilled unknown3	MORPSPPP
Yfilling food()	OQJPVPPP
Yfinely detail	MONPUPPP
Yfinish food()	NOOUOPPP
Yfor #01	WPPPPKNP
Yfor #w1	RPPPPSKP
Yfor aunit	RPPPPLPR
Yfor chatter	ZMOOLPPP
Yfor detail	IXOPQPPP
Yfor detail(-	KVPPPPPP
Yfor food()	VNMPPPPP
Yfor food2	UOOONPPP
Yforgot food()	RLOSPPPP
Yfragrant food()	NPTOPPPP
Yfridge food()	LVPPNPPP
Yfrom #02	LPOPPVOP
Yfrom #exact	OPPPPVKP
Yfrom #unit	NPPPPTKT
Yfrom #w0	LPPPPMVQ
Yfrom a	UPPPPLPP
Yfrom aunit	TPPPPRKO
Yfrom detail	RMNOUPPP
Yfrom detail(-	QLTPPPPP
Yfrom food()	VEXNPPOP
Yfrom food(-	VISPNPPP
Yfrom food-)	SPRPKPPP
Yfrom food2	QLXOMPPP
Yfrom food3	UJSOPPOP
Yfrom measure	WPOOQONM
Yfrom seller	UOOOOPOO
Yfrom unknown2	JPUPQPPP
Yfull measure	IPPPOSVP
Ygarden detail	TLPPPPPP
Ygarden food()	OQKPUPPP
Ygardenia food(-	PVOPKPPP
Yget food()	XOMMPPPP
Ygive a	TPPPPLPP
Ygive food()	TMOPPPPP
Ygiven aunit	UPPPPLPP
Ygo food()	PSOPOPPP
Ygoing food()	XLNOOPPP
Ygot chatter	RSOPMPPP
Ygot food()	OUPOMPPP
Ygot unknown1	VPPPKPPP
Ygrab measure	LPPPPPUP
Ygrabbed measure	PPTPPPLP
Ygujju food()	PMVPNPPP
Ygym food()	MVNPPPPP
Yhad #01	LPPPPPQS
Yhad #02	IPPPPOXR
Yhad #03	IPPPPQVP
Yhad #w0	MOOPOQWO
Yhad #w2	SMOOONUO
Yhad #w3	NOPPOQUO
Yhad a	LOPPORTP
Yhad aunit	ONOOOQTP
Yhad chatter	XOQOMOOO
Yhad chatter(-	WLQOOOPP
Yhad detail	PTVOKOOO
Yhad detail()	UJPPRPPP
Yhad detail(-	QWJOQOOO
Yhad food()	KYTOMNNO
Yhad food(-	RUOOQNOO
Yhad food-)	OLOOYOOO
Yhad food1	NOOPVOPP
Yhad food3	MRSOROOO
Yhad measure	KQPPPQTO
Yhad unknown1	[ONOKOOO
Yhad unknown3	XKOOPOPP
Yharajuku food()	PNWPKPPP
Yhas a	UPPPPLPP
Yhas detail	MNVPPPPP
Yhas food()	OMVPOPPP
Yhas food3	OOUPNPPP
Yhave #w2	MPPPPPTP
Yhave food()	WJNSNPPP
Yhaving food()	TLPPQPPP
Yhelga food()	PVQPJPPP
Yhigh food()	POPPRPPP
Yhold food()	NOLWPPPP
Yhold food(-	PNNVNPPP
Yhome food()	PQSOOPPP
Yhome food2	NOVPNPPP
Yhour chatter	KPPPUPPP
Yhovi food()	PYNPJPPP
Yi #exact	MPPPPUOP
Yi chatter	XNOOMOPP
Yi detail	VNPPMPPP
Yi unknown2	WMQONOOO
Yi unknown3	WNNOOOOP
Yim a	VPPPOKPP
Yim food()	VLOPPPPP
Yincluded food()	PMTPPPPP
Yinnocent food(-	PNOPSPPP
Yinside food()	LMUPRPPP
Yinto #02	NPPPTOOP
Yinto detail	QKVPOPPP
Yinto measure	RPPPUOMO
Yinto unknown3	JOSPTPPP
Yis #exact	MPPPPSPP
Yis a	TPPPSJPP
Yis chatter	UPPPLPPP
Yis detail(-	SHWPOPPP
Yis food()	UHVOOOPP
Yis food2	VOOPNPPP
Yit detail	QVKPOPPP
Yit food()	PTNOOPPP
Yit food(-	OXKPOPPP
Yit measure	LPPPQPTO
Yits food()	SMROOPPP
Yizakaya food()	NVMPPPPP
Yjump chatter	LPPPTPPP
Yjust #w1	NPPPPOSP
Yjust #w2	MOOPPOVP
Yjust a	LPPPPTPP
Yjust food()	IP]OLOPP
Yjust food2	QPTPLPPP
Ykey food()	PPKPUPPP
Ykind detail(-	OPWPJPPP
Yknow food()	NOXOMPPP
Ykonbini food(-	PULPPPPP
Ylater a	IPPPPXOP
Yleft #w0	TPNPPMNS
Yleft aunit	VPPPPMNP
Yleg detail	NOUSKPPP
Yleg food()	PWMPMPPP
Yleg measure	LPPPSPSP
Yless detail	PPJPVPPP
Ylike #03	IPPPPRSS
Ylike #04	IPPPPPWP
Ylike #w2	LOPPPQTP
Ylike #w3	KOOOOVSO
Ylike #w4	JPPPPURP
Ylike a	YPPPPGQP
Ylike chatter	UOOPMPPP
Ylike detail	TNOPPPPP
Ylike detail(-	ULPPPPPP
Ylike food()	[KMNOPOP
Ylike food2	ULOPPPPP
Ylist food()	[LJPPPPP
Yliterally food()	OOVPMPPP
Ylog a	KPPPPUPP
Ylondon detail	NNXPMPPP
Ylondon food(-	PLSPQPPP
Ylong detail	PPJPVPPP
Ylong food2	LOOPVPPP
Ylost #exact	UPPPPKPP
Ylunch #exact	WPPPPKNO
Ylunch a	UPPPPKPP
Ylunch food()	M\\LOMPPP
Ylunch food(-	KVQPOPPP
Ylunch food2	ULOPPPPP
Ylunch food3	TOMPPPPP
Ylunch unknown3	ZLNPMPPP
Ymade #exact	OPPPPTOO
Ymade asize	SPPPPMPP
Ymade chatter	YNLPNPPP
Ymade detail	NNVPOPPP
Ymade detail(-	NNUPPPPP
Ymade food()	IR[PLPPP
Ymade food(-	ITUPOPPP
Ymade measure(-	OMVPPOPP
Ymade unknown3	JSTPOPPP
Ymake food(-	UKPPPPPP
Ymaking food()	YIOOOPPP
Ymate #unit	PPPPPNVN
Ymate food-)	PPVPJPPP
Yme #02	LPPPPTPP
Yme #exact	TPPPPPLP
Yme aunit	MPPPPSPP
Yme chatter	SOPPNPPP
Yme detail	RNPPPPPP
Yme food()	SRLPPPPP
Ymeal #02	WPPPPKOP
Ymeal #exact	OPPPPLUP
Ymeal detail	UMRPMPPP
Ymeal food(-	OQWPJPPP
Ymeal measure	PPSPSPKO
Ymean food()	LNXPOPPP
Ymeaning food()	PJVPPPPP
Ymicrowave detail	LRNPTPPP
Ymicrowave food()	PPKPUPPP
Yminute food(-	PLNPVPPP
Ymix detail	OPJPXPPP
Ymix food()	NNLPXPPP
Ymix food3	OONPTPPP
Ymore food()	QWHORPPP
Ymorning a	JPPPPXOP
Ymorning detail	TNOPPPPP
Ymostly food()	JNYOPPPP
Ymum food()	JVPPQPPP
Ymy chatter	VNOPNPPP
Ymy food(-	LWNOPPPP
Ymy food1	TOPPOOPP
Ymy food2	TNOOQPPP
Ymy measure	XOPPNPLO
Ymy measure()	TOPPPNPP
Ymy unknown3	ULOPPPPP
Ymyself food(-	PLUPOPPP
Ymyself food2	TNOPOPPP
Ymyself unknown2	TNPPOPPP
Ynature food()	RKPPSPPP
Ynear unknown3	TPNOPPPP
Ynew food()	SLNPTPPP
Ynight food()	NZNPKPPP
Ynight food2	NWMPNPPP
Yno #01	RPPPYJLP
Yno #02	TPPOTMLP
Yno #exact	OPPPPZIN
Yno detail	OQNZIPPP
Yno detail(-	QKLWPPPP
Yno food()	KKK\`QPOP
Yno food(-	RIMXQPPP
Yno food-)	OMNOXPOP
Yno food2	GSNYPPPP
Yno food3	FONYTPPP
Yno measure	KPORPPVN
Yno unknown1	WOOOMOPP
Yno unknown3	GONUVPPP
Ynorth food()	PMVPNPPP
Ynot #w1	UPPPPPKP
Ynot detail	TOLNSPPP
Ynot detail(-	PLPPTPPP
Ynot food()	XSILQPPP
Ynot measure	TPPPPPLP
Ynothing food()	WLNPPPPP
Ynow food()	UQLPOPPP
Yoff energy	TPPPPPRK
Yoff food()	RMMTPPPP
Yoffered food()	SPNOPPPP
Yokay food()	NUOPOPPP
Yonly #w0	NPNPPQVM
Yonly a	KPPPPUPP
Yonly food()	PSOPNPPP
Yordered food()	QSPPMPPP
Yother #w0	SPPPSPMN
Yout food()	TGOWPPPP
Yout measure	WPPPOOLP
Yover detail()	RORPNPPP
Yover food()	JVTMOPPP
Yover measure	TPOPOPNP
Ypacked a	NPPPPSPP
Ypan food()	QMVPMPPP
Ypan food2	VPNPLPPP
Ypaper food()	LRSOPPPP
Ypaper measure	TOPPPMPP
Ypassed food()	UMOPPPPP
Ypast #02	SPPPPNPP
Yperfectly detail	ULPPOPPP
Ypersonal food()	OOVPKPPP
Ypick food(-	PLZPJPPP
Ypicked food()	NQUPMPPP
Ypiping detail	UMPPOPPP
Yplace food()	TSKPPPPP
Yplane food()	OUNPMPPP
Ypm food()	JVPPPPPP
Ypost food()	PSIPTPPP
Ypre detail	MPOPTPPP
Yprep food()	PLRPRPPP
Yprepared a	KPPPPUPP
Yprepared food()	OORPPPPP
Ypretty food()	TLPPPPPP
Yproblem measure	OPPPLOVP
Ypub chatter	LPWPMPPP
Yput food()	NTROMPPP
Yquick #05	LOPPPPPU
Yquick #unit	PPPPPMSP
Yquitting food()	UNOOPPPP
Yreading food()	VLOPPPPP
Yready chatter	LPPPUPPP
Yready detail(-	PWLPMPPP
Yremedy food()	PLTPQPPP
Yroom unknown1	MPPPSPPP
Yroot food()	POMPUPPP
Yround food()	LOUPQPPP
Ysabra food()	PLPPTPPP
Ysaid #exact	LPPPPTPP
Ysavoured a	LPPPPTPP
Ysavoured detail(-	PULPOPPP
Ysavoured food2	SMPPPPPP
Yscratch food(-	PLTPPPPP
Yseason detail	QOQRNPPP
Ysecond food()	OUOPNPPP
Yself unknown1	MPPPTPPP
Yset detail(-	PLUPPPPP
Yset food()	OG_PKPPP
Yset food(-	POYPHPPP
Yshare food()	ONWPLPPP
Ysince detail	UNNPPPPP
Ysince food()	VNPOMPPP
Ysingle food2	MWOPNPPP
Ysingle measure	IPPPPRUP
Ysize a	SPPPPMPP
Ysized measure	KOPPOWQP
Yslow detail	RPLPRPPP
Yslow food()	KTSOOPPP
Ysmothered food()	SNKPSPPP
Ysnack #02	VPPPPOKP
Ysnack food()	LYTOIPPP
Ysnack measure	QMOPUONP
Ysnacked food(-	PLSPQPPP
Ysnacked food2	NTNPPPPP
Ysome food()	IXTNMPPP
Ysome food(-	NVPPNPPP
Ysorry #02	KPPPPPUP
Yspecial food()	PMYPJPPP
Ysplit detail	SLRPNPPP
Yspread detail	JSTPOPPP
Ystandard detail	NPOPSPPP
Ystart food()	LWMPPPPP
Ystirred chatter	TPPPMPPP
Ystole #02	KPPPPUPP
Ystole #03	LPPPPUPP
Ystole chatter	SMPPPPPP
Ystore #unit	PPPPPLUP
Ystreet food()	MPTPPPPP
Ysuch a	WPPPPIPP
Ysunday food()	OLVPOPPP
Ysuper detail()	POLPVPPP
Ytake #03	NPPPVPMP
Ytekka food()	PMUPNPPP
Ytemple #01	MPPPPMVP
Ythan food()	UKOPQPPP
Ythanksgiving food()	NRUPLPPP
Ythat #w1	UPPPPNMP
Ythat a	UPPPPKPP
Ything #w1	TOPPPNOP
Ythoda food()	LVOPPPPP
Ythose #w2	UPPPPNLP
Yto #exact	JPPPPSRQ
Yto #w2	MPPPPSPP
Yto asize	KPPPPWOP
Yto aunit	JPPPPSTP
Yto detail	UMPPOPPP
Yto food()	WKORNPPP
Ytoday food()	TUJPNPPP
Ytook #w1	KPPPPPVP
Ytopped food(-	OWJPQPPP
Ytopped food2	OTLPRPPP
Ytossed food()	SKRPQPPP
Ytown #01	PPPPTMPP
Ytown detail(-	PMPPSPPP
Ytried a	VPPPPJPP
Yuh a	IPPPPWPP
Yuh food()	NQTPNPPP
Yuh food(-	PNSPPPPP
Yum #w2	MOPPPUPP
Yum chatter	VNOPNPPP
Yum food()	H[PONPPP
Yundefined #0.002	YMOPNOOP
Yundefined #0.003	YMOONOOO
Yundefined #0.004	WNOPNOOP
Yundefined #0.03	XMOPOOOP
Yundefined #0.04	WMPPONOP
Yundefined #0/00	QMPONVPP
Yundefined #0/000	YONOMNOO
Yundefined #0/00size	OMPPMTSP
Yundefined #0/02	YKPPPNPP
Yundefined #00	UNOOPQOO
Yundefined #01	SMOOMQTO
Yundefined #01size	NMOPNSUP
Yundefined #02	RNOONTPO
Yundefined #02size	NMOPNVSP
Yundefined #03	QOOONTQO
Yundefined #03size	LFOPN_RP
Yundefined #exact	QMMNMTTQ
Yundefined #unit	QNNNMUTO
Yundefined #w0	PORONPRQ
Yundefined #w1size	OONPNPVP
Yundefined #x1	OMOPNSVP
Yundefined #x2	NOOONOXO
Yundefined #x3	OOPPNPVP
Yundefined a	RNOOQTOO
Yundefined aexact	RMPPMVOP
Yundefined asize	UMOONQQO
Yundefined aunit	WMNONQQO
Yundefined chatter	RTSNRLMN
Yundefined chatter()	RWRNNMNN
Yundefined chatter(-	O]RMNLMN
Yundefined chatter--	NNROWONO
Yundefined detail	QTUOPMMN
Yundefined detail()	JVUNTMNN
Yundefined detail(-	MZTMPLMM
Yundefined detail--	OOQNXNNN
Yundefined food()	OZWLQKLL
Yundefined food(-	N[TMRKLM
Yundefined food-)	NSSNWMLM
Yundefined food--	OSPNWNNN
Yundefined food1	WRTNMMNN
Yundefined food2	OUVNQLMM
Yundefined food3	QSVNQMMN
Yundefined macro	YMOPLPOP
Yundefined measure	QMRNPSOQ
Yundefined measure()	NQOORPQP
Yundefined measure(-	NYSNPMNN
Yundefined measure--	NMNO]NNO
Yundefined milk()	MXOOQNOO
Yundefined milk(-	NVMORNOO
Yundefined milk-)	OMOOWOOO
Yundefined seller	RUPOPMNO
Yundefined seller()	I\\PPOMPP
Yundefined seller(-	N[ROLMNO
Yundefined unknown1	VQPNQMNN
Yundefined unknown2	LUUNRMNN
Yundefined unknown3	RYRNOLMM
Yup chatter	WPPPKPPP
Yup food(-	MPVPMPPP
Yup food2	UMNPPPPP
Yup measure	NPPPONUP
Yupon detail	SNPPPPPP
Yuse food()	KORTPPPP
Yusual food()	LSXPKPPP
Ywanted food()	WJPPPPPP
Ywas #02	LPPPPRSP
Ywas aunit	ROPPORNP
Ywas chatter	ULMOUOOP
Ywas detail	RNLOWOOO
Ywas detail(-	MWMOSOOO
Ywas energy	MPPPOPXL
Ywas food()	IROOYOOO
Ywas food(-	INTOWOPP
Ywas food-)	NLPPYPOP
Ywas food--	PMPPSPPP
Ywas food2	OPMOWOOO
Ywas food3	JOOPZPPP
Ywas measure	QSOOWLLO
Ywas unknown1	KOOPXPPP
Ywas unknown2	\\MKPNPPP
Ywatched food()	ULOPPPPP
Ywatching food()	UNMPPPPP
Yweek #02	SPPPPKRP
Yweekend food()	UMOPPPPP
Yweekend unknown2	SPNPOPPP
Yweighed detail	IPWPPPPP
Ywell #w0	MPPPPPTO
Ywent food()	ULOPPPPP
Ywere detail	UKPPPPPP
Ywere food()	IWQPOPPP
Ywhile food()	UOMOPPPP
Ywinter detail	PNVPMPPP
Ywithout chatter	MOOTQPPP
Ywithout detail	MPMTRPPP
Ywithout detail(-	OOMVPPPP
Ywithout food()	HKIdQPPP
Ywithout food(-	OLMYPPPP
Ywithout food2	JOOUSPPP
Ywonder food()	PTLPPPPP
Ywork detail	LQTPOPPP
Ywork food()	NRVOKPPP
Yworth food()	NSPPPPPP
Ywrapped food()	PLUPOPPP
Yyour food()	WLMPPPPP
Zabout a	UPPPPKPP
Zabout aunit	UPPPPJQP
Zabout chatter	ULPPPPPP
Zabout detail	RQPPNPPP
Zabout food()	KWSOLPPP
Zactually a	YPPPPGPP
Zadded aunit	VPPPPKPP
Zadded chatter	LPPOVPPP
Zadded detail	JQLP[OOO
Zadded detail(-	PMQPSPPP
Zadded food()	KPIQ[PPP
Zadded food2	NPMPWPPP
Zadded food3	KUPPQPPP
Zadded unknown1	LOPPVPPP
Zafter #01	JPPPPUQP
Zafter #02	JPPPPVQP
Zafter a	JPPPPURP
Zafter chatter	TOOPNPPP
Zafter detail(-	PQTPMPPP
Zagain a	TPPPPLPP
Zair unknown3	VLOPPPPP
Zall a	UPPPPLPP
Zall chatter	TMPPOPPP
Zall detail(-	RKSPPPPP
Zall food2	QNTPMPPP
Zall food3	TLPPPPPP
Zall unknown2	UNNPPPPP
Zalready food()	OLVPOPPP
Zalso food()	KTQPQPPP
Zalso food2	OPUPMPPP
Zaltogether #unit	NPPPPNOV
Zaltogether food()	PVPPKPPP
Zam #01	TPPPPONP
Zam #03	VNPPPMPP
Zam detail	PPUPKPPP
Zam unknown3	TLPPPPPP
Zanyway a	UPPPPKPP
Zare food()	XJOPOPPP
Zaround a	JPPPPVPP
Zaround food()	LUPPOPPP
Zas food2	RPRPLPPP
Zat #02	LNPPOWPP
Zat #03	KOPPRVOP
Zat #05	VNPPPOPO
Zat #w1	IPPPPUSP
Zat #w2	KNPPORUR
Zat a	JOPPPWPP
Zat chatter	SMOPQOPP
Zat chatter(-	JTTPOOPP
Zat detail	OOSPPOPP
Zat detail(-	NWOONOPP
Zat food()	OTROOOOO
Zat food(-	RUPPKOPP
Zat food-)	OMTPROOP
Zat food3	MRNPSPPP
Zat measure	MRPPRROO
Zat seller	KUPPROPP
Zat unknown3	NRRPOPPP
Zate #exact	UPPPPMNP
Zate a	YPPPPGPP
Zate aunit	URPPPJPP
Zate detail	TLQPOPPP
Zate food()	TNPOQOPP
Zate measure	RRUPOJMP
Zbad #w2	VPPPPLOP
Zbasically food()	NMWPNPPP
Zbc food()	LTSQLPPP
Zbeach unknown3	UOOPOPPP
Zbecause food()	HVOTPPPP
Zbefore #w4	KPPPPVPP
Zbefore chatter	SMOPRPPP
Zbefore food(-	OVMPPOPP
Zbefore unknown3	IUPPRPPP
Zbetween a	KPPPPUPP
Zbetween food()	KMZPNPPP
Zbetween unknown3	JTSPPPPP
Zblended food()	MNPPUPPP
Zbone food()	KTQPPPPP
Zboth #w0	OPOPPPLV
Zboth a	LPPPPUPP
Zboth food()	TMQPOPPP
Zbuffet detail	KUPPPPPP
Zbus food()	TKPPQPPP
Zby detail	RPNPPPPP
Zby food()	UNOPOPPP
Zby unknown3	VMPPNPPP
Zcafe a	JPPPPVPP
Zcafe food()	MXMPOPPP
Zcafe food(-	OROPPPPP
Zcame food()	YIOPPPPP
Zcame unknown3	TMPPPPPP
Zchat food()	TNNPPPPP
Zcombo #unit	PPPPUPLP
Zcombo chatter	KTPPQPPP
Zcombo food()	LTPPPPPP
Zcounter food()	UKPPPPPP
Zcovered food()	NNUPOPPP
Zcovered food(-	PNSPOPPP
Zdabao food()	PLOPUPPP
Zday #02	ZPPPPGOP
Zday #04	NQPPTNOP
Zday #05	WLPPPNPO
Zday a	UPPPPLPP
Zday detail	WKNPPPPP
Zday food()	UKQPOPPP
Zday food2	TOMPQPPP
Zday measure	UPPPPMOP
Zdeal #01	UPPPPKPP
Zdecadent a	JPPPPVPP
Zdinner chatter	TQPPLPPP
Zdinner chatter()	UMOPNPPP
Zdinner detail	RLTPMPPP
Zdinner unknown3	WIPPPPPP
Zdipped food()	MOVPNPPP
Zdipping food()	OWLPOPPP
Zdish detail	ISPPTPPP
Zdog food()	UKPPPPPP
Zdont aunit	KPPPPUPP
Zdown #exact	WPPPPLNP
Zdrank a	VPPPPJPP
Zdrink a	KPPPPVPP
Zdrink chatter	JSPPTPPP
Zdrink detail	LPNPWPPP
Zdrink food()	RPLMUPPP
Zeach #exact	NPPPPOWM
Zeach food(-	NWMPOPPP
Zeaten food()	VLQPNPPP
Zeaten food2	NPMPUPPP
Zeating a	UPPPPKPP
Zeating food()	WIPPPPPP
Zended food()	TLPPPPPP
Zenergy chatter	ISPPTPPP
Zenergy food()	KWOPOPPP
Zepisode a	UPPPPLPP
Zepisode measure	NPPPOOVN
Zeverything a	KPPPVPPP
Zeverything food(-	PTOPNPPP
Zeverything measure	PVPPPKPP
Zfilled #02	LNPPOTSP
Zfilled #w0	OPOPSLNT
Zfilled food()	LPPPTPPP
Zfilled food2	KUOPROPP
Zfilm food()	TLPPPPPP
Zfine food()	LUPPNPPP
Zfinished detail	KVOPPPPP
Zflatmate food()	SNPPPPPP
Zfor #02	SOPPORMP
Zfor #exact	KPPPPUQP
Zfor #w2	VMPPPONP
Zfor chatter	RMNOWOPP
Zfor detail	SLJOYPPP
Zfor energy	OOPPPLPW
Zfor food()	SUNNPOOO
Zfor food(-	UNOOQOPP
Zfor food--	PMPPUPPP
Zfor food2	QNPOTPPP
Zfor food3	MRKOXOOO
Zfor measure	NOOPWONO
Zfor unknown2	VKPPOPPP
Zfor unknown3	SMOPRPPP
Zfriend #w0	PPOPOPNT
Zfriend a	VPPPOLOP
Zfriend food()	MUPPOPPP
Zfrom #01	MPPPPQSP
Zfrom #04	RRPPPMPP
Zfrom #w3	MMPPPXOP
Zfrom a	FPPPO[PP
Zfrom aunit	LPPPPUPP
Zfrom detail	ZTLOGPPP
Zfrom detail()	KVPPPOPP
Zfrom detail(-	QOPPRPPP
Zfrom food()	OQOOSOOO
Zfrom food1	VPOPLPPP
Zfrom food2	NQMPTPPP
Zfrom food3	RLRPRPPP
Zfrom unknown2	PUOPMPPP
Zfrom unknown3	TNPPNPPP
Zfull #0/00	OSTPOMNP
Zfull #w0	QSPPPLPP
Zgame food()	SMPPPPPP
Zgarden detail	VKPPPPPP
Zgirl food()	VKPPPPPP
Zgo #01	NPPPPUNP
Zgo seller	MSPPPPPP
Zgood #02	JPPPPVPP
Zgot a	YPPPPGPP
Zgot chatter	XLOPNPPP
Zgot food()	SMPPPPPP
Zgot food2	ULPPPPPP
Zgrand #w5	NMPPPUPP
Zhad #02	VPPPPPKP
Zhad #unit	ZPPPPLKP
Zhad a	WPPPPIPP
Zhad chatter	]LOOJOOO
Zhad detail	VJSPNPPP
Zhad food()	SPSOMOPO
Zhad food(-	ROSPNPPP
Zhad food2	ULOPPPPP
Zhad food3	ZJOPMPPP
Zhad measure	ZPOPMKOP
Zhad seller	[IOPNPPP
Zhad unknown3	XKPOPOOO
Zhearty a	KPPPPUPP
Zhearty food()	PPUPKPPP
Zher chatter	VJPPPPPP
Zher food()	YKNPOPPP
Zhis #02	LPPPPTPP
Zhis #03	LOPPPUPP
Zhour #01	UPPPPPKP
Zhour #03	KWPPPNPP
Zhour #04	NTOPOOPP
Zhour #w0	UPPPPKPP
Zhouse food()	WLNPOPPP
Zhovi food()	OMUPPPPP
Zhumble aunit	UPPPPKPP
Zhungover a	VPPPPJPP
Zi #01	TPPPPLPP
Zi #w0	LPOPOYNO
Zi #w1	VPPPPMNP
Zi a	_PPPPBPP
Zi asize	VPPPPKPP
Zi aunit	ZPPPPGPP
Zi chatter	^IOOMOPO
Zi chatter(-	SOOPOPPP
Zi detail(-	RTLPOPPP
Zi food()	TROOMOPO
Zi food(-	TKPPSPPP
Zi food3	UMOPPPPP
Zi measure	QROPNMSP
Zi unknown2	VNOPOPPP
Zi unknown3	WKOOPPPP
Zinnocent a	MPPPOSPP
Zinside detail	NOTPOPPP
Zinside detail(-	PMUPOPPP
Zinside food()	MH]QNPPP
Zinside food(-	NJYOPPPP
Zinside food-)	PPMPUPPP
Zinto chatter	MPVPMPPP
Zinto detail	QPSPMPPP
Zinto food()	JPWPOPPP
Zinto food1	LOVPOPPP
Zis #unit	VPPPPJPP
Zis chatter	RMRPOPPP
Zis detail	TNLPSPPP
Zis food()	WLMPPPPP
Zis food(-	\\FOPPPPP
Zis food1	ROPPPPPP
Zis food2	VMMPPPPP
Zis food3	TNOPPPPP
Zish #03	TNPPPNPP
Zish #04	LOPPORTP
Zish #05	KOPPPPPV
Zisnt chatter	KUPPPPPP
Zit #0/00	LOOPOOXO
Zit #w0	KPPPPPTR
Zit aunit	PPPPPTLP
Zit chatter	XOPPKPPP
Zit food()	LLWPRPPP
Zit food2	SPPPMPPP
Zit unknown1	UOOPNPOP
Zit unknown3	PMSPPPPP
Zits food()	RNSPMPPP
Zjust chatter	WNPNNPPP
Zkept food3	TLPPPPPP
Zkind detail(-	TLQPPPPP
Zkind food3	VPLPOPPP
Zlate food()	NSUPKPPP
Zlater food()	LWNPPPPP
Zleft a	UPPPPKPP
Zleft food()	SQRNMPPP
Zleft food(-	LUPPPPPP
Zleft food2	NQTPNPPP
Zlike #w2	OMPPPTPP
Zlike aunit	MPPPPUNP
Zlike food()	KXOPNPPP
Zlike food(-	MSQPOPPP
Zlike food1	ULPPPPPP
Zlike measure	VNPPPMPP
Zlike unknown2	UOOPNPPP
Zlol measure	TNPPPNOP
Zlong detail	LTQPPPPP
Zlong food(-	OKWPOPPP
Zlot a	UPPPPISP
Zlunch a	XPPPPHPP
Zlunch chatter	ZGPPOPPP
Zlunch food()	OXPPJPPP
Zlunch food1	SPPPMPPP
Zlunch unknown3	WJNPPPPP
Zlurpak detail	LPVPNPPP
Zmade #w2	NLPPPVPP
Zmade chatter	QMMPUPPP
Zmade detail()	UKPPPPPP
Zmade unknown3	UMPPOPPP
Zmarket food()	SONPPPPP
Zmasti unknown1	KPPPVPPP
Zmate food3	NRPPPPPP
Zmaybe food(-	LUPPPPPP
Zme detail	XKNPOPPP
Zme food()	WHTPMPPP
Zme food2	VLPOPPPP
Zmeal #unit	PSPPSMMP
Zmeal detail	KSLPWPPP
Zmeal food1	MTPPPPPP
Zmeal seller	LTPPPPPP
Zmicrowave #02	VPPPNOMP
Zmicrowave detail	KTPPQPPP
Zmiddle food()	OJXPOPPP
Zmine food()	TMPPPPPP
Zminute #02	PPPPVOLP
Zminute a	JPPPPVPP
Zminute unknown3	LTPPPPPP
Zmom chatter	LPSPQPPP
Zmore #w2	RPPPPKUP
Zmore food()	MXMPOPPP
Zmorning #01	UPPPPNLP
Zmorning food()	LUQPMPPP
Zmum aunit	SPPPPMPP
Zmy #w1	OPPPPSNP
Zmy chatter	VQOPLPPP
Zmy food()	XJQOPOOP
Zmy food2	VMOPOOPP
Zmy measure	MOQPRULP
Zmy unknown1	YOOPKOOP
Zmy unknown2	SNQPNPPP
Zmy unknown3	UOOPMPPP
Znana unknown3	KUPPPPPP
Znavratri chatter	KUPPPPPP
Zneeded food()	VJPPPPPP
Znew chatter	TLPPPPPP
Znew food()	OVPPLPPP
Znew food3	ULPPPPPP
Znice food()	TLPPPPPP
Znight food()	YHQPOPPP
Znormal a	LPPPPPTP
Znothing detail	LNVPPPPP
Znothing food()	MQUPNPPP
Zoff a	LPPPPTPP
Zoff detail	XJPPOPPP
Zoff food()	JUQPPPPP
Zold chatter	JPWPPPPP
Zonly #02	SPPPOIUP
Zonly chatter	SMNOTPPP
Zonly food(-	MSPPPPPP
Zonly food2	LMSPUPPP
Zonly measure	RPNPSOOP
Zonly unknown2	LSPPRPPP
Zordered food()	UKPPPPPP
Zother food()	ONHP[PPP
Zother unknown1	MPPPTPPP
Zour food()	VKPPPPPP
Zout a	MPPPPTPP
Zout chatter	VOOPMPPP
Zout detail	VOLPPPPP
Zoutside food(-	TJRPPPPP
Zoven a	UPPPPKPP
Zoven food()	URLPNPPP
Zover detail(-	ONTPOPPP
Zover food()	MMUPSPPP
Zover food(-	NRMPTPPP
Zover food-)	PNNPUPPP
Zover food2	VNNPMPPP
Zover unknown3	LQTPPPPP
Zpacked unknown2	KOWPOPPP
Zpalm a	KPPPPUPP
Zpan measure	LVPPPNPP
Zparty #02	RPPPPSKP
Zpeel detail	NPVPLPPP
Zpm #01	ZPPPPJLP
Zpm #02	VRPPOMLP
Zpm food()	NTQPNPPP
Zpod #04	MOPPPTPP
Zpod #w2	XPPPPHPP
Zpod food()	TNSPNPPP
Zprasad food()	OQTPMPPP
Zprep chatter	WPPPJPPP
Zprep chatter(-	ULPPPPPP
Zquick a	UPPPPKPP
Zready energy	OPPPPUPM
Zreally unknown1	QPPPPPPP
Zremoved food2	NPXPKPPP
Zremoved unknown2	KPVPPPPP
Zrest #w0	LPPPPPVN
Zrich detail	PNOPSPPP
Zride unknown2	ISPPTPPP
Zroad unknown3	VMOPOPPP
Zroom chatter	LPUPPPPP
Zrun food()	ZHPQMPPP
Zsame #unit	PPPPPVKP
Zsay unknown3	TMPPPPPP
Zsecond a	IPPPPSTP
Zsecond food()	LWNPOPPP
Zserved food()	TPQPKPPP
Zshell detail	JSTPOPPP
Zshell food()	LPVPNPPP
Zshop food()	XMLPOPPP
Zsingle a	GPPPQYPP
Zsize food()	OOUPMPPP
Zsize food3	VPOPKPPP
Zsize measure	LPOPOPWP
Zsized food()	VJPPPPPP
Zsnack food(-	PSOPOPPP
Zsome food()	QUNONOPP
Zsome unknown3	UONPNPPP
Zsorry #02	WPPPPIPP
Zsorry #exact	WPPPPMMP
Zsorry #w2	UPPPPLPP
Zspread food()	PWJPOPPP
Zspread food2	KUPPPPPP
Zstall chatter	UOPPLPPP
Zstall detail	LVNPPPPP
Zstraight detail	KPVPPPPP
Zstreet food()	YNLPLPPP
Zstyle chatter	OPUPMPPP
Zstyle detail	KSJPYPPP
Zstyle food()	OOLPVPPP
Zstyle food3	QONOTOOP
Zsupper a	TPPPPLPP
Zteam food()	RKTPOPPP
Zthat a	TPPPPLPP
Zthat aunit	WPPPPIPP
Zthat food()	NUPOOPPP
Zthat unknown1	UOPPMPPP
Zthem #02	MPPPPPSP
Zthi #exact	TPPPPLPP
Zthi chatter	WNOPLPPP
Zthing food(-	PLVPNPPP
Zthing food3	VNOPNPPP
Zthing measure	KPOPNPXP
Zthrough detail	VOLPOPPP
Zthrough food()	KQVPOPPP
Ztill a	VPPPPKPP
Ztill unknown3	WKPPOPPP
Ztime #w0	UPPPPMOP
Ztime food()	SMQPOPPP
Zto #02	UPPPPMOP
Zto chatter	TQRPKPPP
Zto food()	QVLOOPPP
Zto food1	UPOPLPPP
Zto measure	TORPQMNP
Zto unknown1	YMOOMOOO
Ztoday #04	TOPPPMPP
Ztoday food()	UHPSPPPP
Ztoo food()	MYLOOPPP
Ztoo measure	VPPPNNOP
Ztook food3	VJPPPPPP
Ztop a	TPPPPMPP
Ztop food()	QQRPMPPP
Ztop food2	KSUPNPPP
Ztopped chatter	KTPPRPPP
Ztopped detail(-	PKTPQPPP
Ztopped food(-	MQSPOPPP
Ztopped unknown2	SMPPPPPP
Ztopping #01	MPPPPUOP
Ztopping a	VPPPPKPP
Ztopping food()	LRTNOPPP
Ztopping food3	KPVPPPPP
Ztopping measure	OPPPNPTP
Ztossed food()	MQRPPPPP
Ztotal #02	MPPPPOUP
Ztotal #exact	OPPPPJQV
Ztotal food()	MPUPOPPP
Ztown chatter	HXPPPPPP
Ztrain food()	SMUPKPPP
Ztrain measure	TPOPPOOP
Ztreat asize	TPPPPMOP
Ztuesday food()	WIPPPPPP
Ztype detail(-	PPLPTPPP
Ztype food()	MNMPYPPP
Zugh food()	UJPPQPPP
Zum a	LPPPPUPP
Zundefined #0,0005	WOPPMOOP
Zundefined #0,02	MHPPP\\PP
Zundefined #0.00	KGOOZYMO
Zundefined #0.002	WNOPNOOP
Zundefined #0.003	WOOONOOP
Zundefined #0.004	YNOOMOOO
Zundefined #0.02	QIOOLUSS
Zundefined #0.03	YMOOOOOO
Zundefined #0/00	JMMOMWUS
Zundefined #0/000	UPOPNOOP
Zundefined #0/00size	OMPPMTSP
Zundefined #00	SOOOPROO
Zundefined #01	LMOOOWSP
Zundefined #01size	NNOPNTTO
Zundefined #02	JPONQWRP
Zundefined #02size	NMOONUTO
Zundefined #03	LONOPXRO
Zundefined #04	PNPOPTQO
Zundefined #exact	NLMNNYTO
Zundefined #unit	NONNLVUP
Zundefined #w0	ONNNOUSP
Zundefined #w0size	PMOONVQO
Zundefined #w1	MNOOOSUO
Zundefined #w1size	ONNOMRWO
Zundefined #w2	KTONOQSO
Zundefined #w2size	MNOPOTRP
Zundefined #x1	ONOPNPWP
Zundefined #x2	NOOONOYO
Zundefined #x3	OOPPNPVP
Zundefined a	HONOP_OO
Zundefined aexact	LLPPPZOP
Zundefined asize	IMOON]SO
Zundefined aunit	LLMNM^QP
Zundefined chatter	QUROTMLM
Zundefined chatter()	M[TNNMMN
Zundefined chatter(-	PYQOQLMM
Zundefined chatter--	QMROVONO
Zundefined detail	QSVOQLLM
Zundefined detail()	RQWNRMMN
Zundefined detail(-	K]UNPLLM
Zundefined detail--	OMQOZNNN
Zundefined food()	H_YNRKKK
Zundefined food(-	J_VNQKLL
Zundefined food-)	MTQM\\MLM
Zundefined food--	NQON]MMN
Zundefined food1	OVRNSMMN
Zundefined food2	PVTNRMLM
Zundefined food3	KWWNSMLM
Zundefined macro	XMOOOOOO
Zundefined measure	LNPMPYQP
Zundefined measure(-	MYTNOMMN
Zundefined measure-)	KNOPTUOP
Zundefined measure--	NMMO]ONO
Zundefined milk()	MVOOSOOO
Zundefined milk(-	NVMOSOOO
Zundefined milk-)	OMOOWOOO
Zundefined seller	YPPOOMNO
Zundefined seller(-	NZTNMMNN
Zundefined unknown1	SSONSNMN
Zundefined unknown2	UQRNTMMM
Zundefined unknown3	PXTOQLLM
Zunder food()	OMUPPPPP
Zup chatter	SOSPLPPP
Zup detail	XPMPLPPP
Zup food2	TTLPMPPP
Zvery food()	MYMPNPPP
Zwait food()	TNMPQPPP
Zwaiting a	VPPPPJPP
Zwalk a	VPPPPJPP
Zwalking a	KPPPPUPP
Zwas aunit	WPPPPIPP
Zwas chatter	WOOONOOO
Zwas food()	QTMPNPPP
Zwas food2	VKPPPPPP
Zwas unknown1	WPPPKPPP
Zwas unknown3	TMPPPPPP
Zwatch food()	TMPPPPPP
Zway a	IPPPPWPP
Zway food2	OQVPKPPP
Zwe a	XPPPPHPP
Zweek #02	VPPPPIQP
Zweek #03	ROPPPOPP
Zweek #04	TOPPPNPP
Zweighing measure	VPOPOONO
Zweight detail	NOWPLPPP
Zwell a	^PPPPBPP
Zwent chatter	RNPPPPPP
Zwere #02	WPPPPIPP
Zwere #w2	OLPPPUPP
Zwere food()	UNPPNPPP
Zwhich #w1	TPPPRKOP
Zwhich chatter	FPOP[PPP
Zwhich detail	GTIO]PPO
Zwhich food()	MNFObOPP
Zwhich food(-	OJOPXPPP
Zwhich food-)	PNPPSPPP
Zwhich food1	KQOOWPPP
Zwhich food2	IVIO\\OOO
Zwhich food3	KTMPVPOP
Zwhich measure	NROPVONO
Zwhich unknown1	IPPPWPPP
Zwhile a	IPPPPXOP
Zwhile aunit	LPPPPSRP
Zwhile food()	NTPPOPPP
Zwhipped food()	MWPPMPPP
Zwork food3	TOPPMPPP
Zworth energy	OPPPPVPL
Zwrapped food()	KNWPQPPP
Zwrapped food(-	PLUPPPPP
[0 false #0,0005	UPPPMPOP
[0 false #0.002	VOOPNPOP
[0 false #0.003	VPOONPOP
[0 false #0.004	WOOPMPOP
[0 false #0/00	MNPONOWR
[0 false #0/000	WONONPOO
[0 false #0/002	UNPPNPPP
[0 false #01size	OPPPONUP
[0 false #02size	OOOPNPUP
[0 false #03	UPOOPMPP
[0 false #04	WONOLQQO
[0 false #05	PPOOOPOU
[0 false #exact	OOOONIWV
[0 false #unit	OMPOOPRT
[0 false #w0	KNOOPKUX
[0 false #w1	RONOPKXO
[0 false #w2	QMOOMMXR
[0 false #w3	RNNNOOVO
[0 false #w5	SMOOOWNO
[0 false #x2	NOPPNPUP
[0 false a	OOOOPOUP
[0 false asize	SOPPOJVP
[0 false aunit	PNOOPNUR
[0 false chatter	XLRPQNMN
[0 false chatter()	WNQONONO
[0 false detail	PLWRQNNN
[0 false detail()	QQPOTONO
[0 false energy	MMOOMNTY
[0 false food()	SYOOPMLM
[0 false food-)	QSQNVNMN
[0 false food1	UNNOVOMN
[0 false food2	TRMPUNLN
[0 false food3	VPOOSNMN
[0 false macro	UNOOOPOO
[0 false measure	SMPOQIUR
[0 false measure()	LQPOPMUR
[0 false seller	ZPMONONO
[0 false unknown1	YOPNPNNN
[0 false unknown2	NQUORONN
[0 false unknown3	XOPPOOMN
[0 true #0.03	SOPPPPPP
[0 true #01	XOPPNLPP
[0 true #02	TOOPOKTO
[0 true #03	YOOOOIQO
[0 true #04	VNPPQONP
[0 true #05	ROOPNUNN
[0 true #exact	ZPPPOIPO
[0 true #unit	VNRPOITO
[0 true #w0	WOPOPMIT
[0 true #w2	UOOOPMRO
[0 true #w2size	OPPPPOTP
[0 true #w3	SOOOMQRO
[0 true asize	RPOPPMSP
[0 true aunit	YPPPOJPP
[0 true chatter	]MONMONO
[0 true detail	QLWOPOOO
[0 true detail()	LSYPKPPP
[0 true energy	HNOONKR\`
[0 true food()	J[NNTNNO
[0 true food-)	MPOOXOOO
[0 true food1	SKPOUOOO
[0 true food3	QOLOWOOO
[0 true measure	ZOSOMKPN
[0 true seller	UPNOOOOO
[0 true unknown1	[OOOKOOO
[0 true unknown2	[PLONOOO
[0 true unknown3	ZPLONOOO
[1 false #0,02	MHPPP\\PP
[1 false #0/00	ONOONZNO
[1 false #01	NNOOPYMP
[1 false #01size	NOOPOVNP
[1 false #02	MOOOQYNO
[1 false #02size	ONOPPVOP
[1 false #03	IQOOPYPO
[1 false #03size	LGOPN^RP
[1 false #04	KOQPSSPO
[1 false #05	OPQPTQNN
[1 false #exact	ONOOR[HO
[1 false #unit	LOONN]NN
[1 false #w0	OQRONWNM
[1 false #w0size	ONPPNXOP
[1 false #w1	LOQONXOO
[1 false #w1size	NOOPOTPP
[1 false #w2	MQPONWNO
[1 false #w2size	ONPPOWNP
[1 false #w3	LPOOPZNO
[1 false #w4	LQPPPTPP
[1 false #w5	NTPPPNPP
[1 false a	QPNOOVOO
[1 false aexact	NMPPOWPP
[1 false asize	MMOOO\\NO
[1 false aunit	OMNNNaKN
[1 false chatter	ZPPMQMMN
[1 false chatter(-	PSRPRNNN
[1 false chatter--	POOOVOOO
[1 false detail	TTNNSMNN
[1 false detail()	PRRNSNNN
[1 false detail(-	MWSORMNN
[1 false detail--	NQROSOOO
[1 false energy	TPOPPWRE
[1 false food()	OUVNRMMM
[1 false food(-	MWQOTMMM
[1 false food-)	PSPOSNNN
[1 false food--	OUONUNNN
[1 false food1	QTRNONOO
[1 false food2	ROTNSMNN
[1 false food3	MTYNNNNN
[1 false measure	LPQNM[NN
[1 false measure()	LNOOQXPN
[1 false measure(-	NSSORNNO
[1 false milk()	NUOOROOO
[1 false milk(-	NSROOOOO
[1 false seller	KTQPRNOO
[1 false seller(-	LUVOMNOO
[1 false unknown1	[NPNONNN
[1 false unknown2	YOONQNNN
[1 false unknown3	LQVPRNNO
[1 true #0/00	TOOPOOOR
[1 true #00	VNOPPNPP
[1 true #01	ROOONNUO
[1 true #02	YMOOPHSO
[1 true #03	WMPPPJSP
[1 true #04	RNQPRLSO
[1 true #05	VLOOPLUN
[1 true #exact	UOOOMHZO
[1 true #unit	SMNOOH^N
[1 true #w0	SONOPKWO
[1 true #w1	\\OOPOKMP
[1 true #w2	UPOOQKQO
[1 true #w3	WMPPRMNP
[1 true #w4	WLPPPMPP
[1 true a	WOPPPMOP
[1 true aunit	UOOOOITP
[1 true chatter	_MNNPMNN
[1 true detail	UQQONNOO
[1 true detail()	XMNOQNOO
[1 true detail(-	NTSOQNOO
[1 true detail--	ORNOTOOO
[1 true energy	VOPPPLQO
[1 true food()	RUSMPMNN
[1 true food(-	NYQNQNNN
[1 true food-)	QNTNVNNN
[1 true food--	OMQOXOOO
[1 true food1	XLQOQNOO
[1 true food2	UMRNQNOO
[1 true food3	SOQOQOOO
[1 true measure	UOPOSNON
[1 true measure(-	KTSOQOOO
[1 true unknown1	XMOORNOO
[1 true unknown2	XOQOPMNO
[1 true unknown3	UORNPNOO
[2 false #01	NOPPSROP
[2 false #02	KROOOURO
[2 false #03	JQOPOVQP
[2 false #04	KVPPRNOP
[2 false #exact	NOPPSZGO
[2 false #unit	RROPOUJO
[2 false #w0	KPNPN[RM
[2 false #w1	WOOPOQJP
[2 false #w2	LROPQTPO
[2 false a	NOOPQTOO
[2 false aunit	QOOOOUNO
[2 false chatter	WOPONOOO
[2 false chatter()	LVRPONOP
[2 false chatter(-	JWROSNOO
[2 false chatter--	OOOOUOOO
[2 false detail	UQPONOOO
[2 false detail(-	ORVNONNN
[2 false detail--	POOPTPPP
[2 false energy	PPSPSPJP
[2 false food()	NN[NPNNO
[2 false food(-	PSYNKNOO
[2 false food-)	OLLP\\OOO
[2 false food--	OTPOPOOO
[2 false food1	QRSOMOOO
[2 false food2	PQUOOOOO
[2 false food3	ORTOPOOO
[2 false measure	ROMOQVNN
[2 false measure()	SMOPNVNO
[2 false measure(-	QPUOLOOO
[2 false seller	OUOOPNOO
[2 false seller(-	PTQONOOO
[2 false unknown1	VQLPPOOP
[2 true #01size	ONPPPUOP
[2 true #exact	NOOOMUUN
[2 true #unit	MPNOOURO
[2 true #w0	ROOPOSPO
[2 true #w1	LOOPPWPP
[2 true #w2	RNOOOVLO
[2 true #w3	KNPOQVSO
[2 true a	VNPPONOP
[2 true aunit	OOOOOYNO
[2 true chatter	VNQOONOO
[2 true chatter(-	UUNOMNOO
[2 true detail	WQMOPOOO
[2 true detail()	VLQPPOPP
[2 true detail(-	QTRONNOO
[2 true food()	SNVNQNNN
[2 true food-)	RLMOYOOO
[2 true food--	QMNOXOOO
[2 true food1	YMOONOOO
[2 true food2	YNOONNOO
[2 true food3	VPNPOOOP
[2 true measure	SQQPSNMO
[2 true seller	UNOPOOPP
[2 true seller(-	LWOPPOPP
[2 true unknown1	RMOPUNPP
[2 true unknown2	VMNOQOOO
[2 true unknown3	VLOOSOOO
[3 false #01	OPPPPXJP
[3 false #02	KROPOYJP
[3 false #exact	OPPPPZHP
[3 false #unit	OOPPPWLP
[3 false a	HPPPQXPP
[3 false aunit	KPPPOVPP
[3 false detail	LRSOROPP
[3 false detail(-	OWPOMOOO
[3 false food()	NMWPPOOP
[3 false food(-	LTWOLOOO
[3 false food-)	PJJO_OOO
[3 false food--	OMNPXPOP
[3 false food1	LSSPOPPP
[3 false food2	QUOPMPPP
[3 false measure	OROPTQLO
[3 false measure()	OPOPVPNP
[3 false measure(-	OVNPNOPP
[3 false measure--	OOOPSPPP
[3 false seller	JTTPNPPP
[3 false unknown1	IRTPQPPP
[3 false unknown2	UPOPLPPP
[3 false unknown3	NXMOPOPP
[3 true #02	MQPPOTPP
[3 true #exact	MOOPMUTN
[3 true #unit	MNOPPXNP
[3 true #w0	NPMPPURP
[3 true #w2	KMPPPZOP
[3 true a	MOPPPUOP
[3 true chatter	WOOPMOPP
[3 true chatter(-	TQOPOOPP
[3 true detail	UNMPQOPP
[3 true detail(-	MYROMOOO
[3 true detail--	ONLPYOPP
[3 true food()	SVPPIOPP
[3 true food(-	PXRNLNNO
[3 true food-)	OHKQ^OOO
[3 true food--	PMNOXOOO
[3 true seller	UISPPPPP
[3 true seller(-	OUPPOOPO
[3 true unknown2	[KMPQOPP
[3 true unknown3	LUOPQOPP
\\#01   bun	SQMPOPPP
\\#01  ^ mochi	PKUPPPPP
\\#01  and egg	RJTPPPPP
\\#02   durian	WIPPPPPP
\\#02  ^ orange	QLSPPPPP
\\#02  with top	PTLPPPPP
\\#exact   baklava	TLPPPPPP
\\#exact   chia	PLTPPPPP
\\#exact   chip	SITPPPPP
\\#exact   for	MSPPOPPP
\\#exact   honey	PLTPPPPP
\\#exact   milk	PMTPPPPP
\\#exact   pudding	ULPPPPPP
\\#exact   raisin	PIWPPPPP
\\#exact   sauce	PVKPOPPP
\\#exact   seed	PKVPPPPP
\\#exact   yogurt	PLUPPPPP
\\#exact  ^ oat	PMSPPPPP
\\#exact  ^ proat	UKPPPPPP
\\#exact  ^ sugar	UMOPPPPP
\\#exact comma  10	PMTPPPPP
\\#exact comma  100	PLTPPPPP
\\#exact with and tomato	PRNPPPPP
\\#unit   bread	PPSPOPPP
\\#unit   icecream	PMSPPPPP
\\#unit   milk	PMUPOPPP
\\#unit   sauce	PJVPPPPP
\\#unit   麻酱	OTMPPPPP
\\#unit  ^ chocolate	PTMPPPPP
\\#unit  ^ cucumber	PKUPPPPP
\\#unit  ^ vinaigrette	PMSPPPPP
\\#unit  ^ whey	PLTPPPPP
\\#w0   kimbap	TLPPPPPP
\\#w0   tea	OMUPOPPP
\\#w0  ^ lemonade	NNUOPPPP
\\#w0  ^ noodle	UOLOQPPP
\\#w0  ^ rice	QOMOTPPP
\\#w0 comma  rice	PNSPPPPP
\\#w1   vada	PLTPPPPP
\\^   after	KUPPPPPP
\\^   arrived	VJPPPPPP
\\^   beer	UKPPPPPP
\\^   bowl	JWPPPPPP
\\^   box	SMPPPPPP
\\^   cake	LUPPPPPP
\\^   char	SMPPPPPP
\\^   chicken	KVPPPPPP
\\^   combo	LTPPPPPP
\\^   crepe	LTPPPPPP
\\^   curry	NRPPPPPP
\\^   cut	MUPPPNPP
\\^   dinner	SMPPPPPP
\\^   filled	LTPPPPPP
\\^   flatmate	SMPPPPPP
\\^   for	F[PPPPPP
\\^   is	VJPPPPPP
\\^   latte	MWPPONPP
\\^   lunch	ULPPPPPP
\\^   milk	KUPPPPPP
\\^   nail	XHPPPPPP
\\^   needed	UKPPPPPP
\\^   night	SMPPPPPP
\\^   pasta	KUPPPPPP
\\^   pepper	LTPPPPPP
\\^   plan	TLPPPPPP
\\^   problem	UKPPPPPP
\\^   rice	LYPPPLPP
\\^   roll	KVPPPOPP
\\^   run	UKPPPPPP
\\^   salad	MUPPPOPP
\\^   sandwich	JXPPPOPP
\\^   sauce	MSPPPPPP
\\^   smoothy	NSPPPPPP
\\^   soup	LRPPPSPP
\\^   stuck	TLPPPPPP
\\^   sushi	XHPPPPPP
\\^   tea	NSPPPOPP
\\^   that	KUPPPPPP
\\^   thigh	UKPPPPPP
\\^   tuna	LTPPPPPP
\\^   vista	UKPPPPPP
\\^   watch	SMPPPPPP
\\^   which	LTPPPPPP
\\^   while	IWPPPPPP
\\^   wrap	KVPPOPPP
\\^   x	JVPPPPPP
\\^   后	UKPPPPPP
\\^  and carrot	MSPPPPPP
\\^  and i	VJPPPPPP
\\^  colon my	TLPPPPPP
\\^  with cake	VJPPPPPP
\\^  with face	UKPPPPPP
\\^  with milk	KUPPPPPP
\\^  with my	KUPPPPPP
\\^  with springwater	PKUPPPPP
\\a   base	LNVPPPPP
\\a   bowl	RKTPOPPP
\\a   bun	MMXPOPPP
\\a   cheese	ULPPPPPP
\\a   espresso	PKUPPPPP
\\a   patty	PLTPPPPP
\\a   salad	PSMPPPPP
\\a   shell	LNVPPPPP
\\a   tortilla	PLUPPPPP
\\a  ^ bun	PMUPOPPP
\\a  ^ croissant	MMSPRPPP
\\a  ^ egg	OPQPPPPP
\\a  ^ roll	MMVPPPPP
\\a  comma no	TMPPPPPP
\\a  with bean	PTLPPPPP
\\alcohol()   cod	POLPUPPP
\\alcohol()  and lime	POKPVPPP
\\alcohol()  with soda	PPVPJPPP
\\alcohol() with and cracker	NUNPOPPP
\\alcohol-)   9%	PPTPMPPP
\\alcohol-)   seltzer	PNLPVPPP
\\aunit   milk	NSQPOPPP
\\aunit   syrup	OVLPPPPP
\\aunit   toast	NUMPPPPP
\\aunit  ^ milk	PNSPOPPP
\\bean()   bowl	PKOPVPPP
\\bean()   oatmeal	PTPPLPPP
\\bean()   rice	PHRPVPPP
\\bean()   stirfry	PLPPTPPP
\\bean()   tahini	PVOPLPPP
\\bean(-  ^ sambal	PUPPKPPP
\\bean-)   rice	PVLPNPPP
\\bean-) and  rice	PKPPUPPP
\\bread()   2	PIPPXPPP
\\bread()   coffee	PSOPNPPP
\\bread()   jam	PMNPUPPP
\\bread()   mayonnaise	PMUPNPPP
\\bread() comma  bun	PNMPUPPP
\\bread() with  salad	PTLPPPPP
\\bread() with  sugar	PMTPOPPP
\\bread() with and extra	PVKPOPPP
\\bread() with and tomato	PLVPOPPP
\\bread(-  ^ butter	PVPPJPPP
\\bread--   butter	PPTPLPPP
\\cafe() with ^ sugar	OTRPKPPP
\\cafe-)   flavored	PLWPMPPP
\\cafe-) with  milk	PMRPRPPP
\\cereal()   berry	PWOPKPPP
\\cereal() with  milk	PUMPPPPP
\\cereal() with  yogurt	PSMPPPPP
\\cereal(- with ^ water	PPUPKPPP
\\cereal-)   milk	PRSPKPPP
\\cereal-) with  milk	PVLPOPPP
\\chatter   30	OTNPNPPP
\\chatter   broth	NOTPPPPP
\\chatter   bun	TKQPPPPP
\\chatter   curry	MSPPPPPP
\\chatter   green	SMPPPPPP
\\chatter   like	LTPPPPPP
\\chatter   oil	SPJPTPPP
\\chatter   pie	LTPPPPPP
\\chatter   pizza	TMSPMPPP
\\chatter   pot	SMPPPPPP
\\chatter   potato	QKRPRPPP
\\chatter   rice	LQQPRQOP
\\chatter   shaped	SNPPPPPP
\\chatter   wafer	PNSPPPPP
\\chatter  ^ butter	TKPORPPP
\\chatter  ^ cheese	OMMSTPPP
\\chatter  ^ coffee	JVPPPPPP
\\chatter  ^ rice	MRRPPPPP
\\chatter  and broccoli	KWOOPPPP
\\chatter  and orange	VNLPPPPP
\\chatter  and pork	OLUPPPPP
\\chatter  colon romaine	MSPPPPPP
\\chatter  comma 2	KUPPPPPP
\\chatter  stop i	NSPPPPPP
\\chatter  with break	NRPPPPPP
\\chatter  with egg	MSPPPPPP
\\chatter  with it	KSOSPPPP
\\chatter  with rice	LRSPPPPP
\\chatter with  chocolate	PNTPOPPP
\\chatter with  egg	PVKPPPPP
\\chatter with  oil	PTMPPPPP
\\chatter with  soup	PSMPPPPP
\\chatter with  thigh	OONPTPPP
\\chatter with and i	MUNPPPPP
\\cheese()   baguette	PLOPUPPP
\\cheese()   focaccia	PTPPMPPP
\\cheese()   salad	PJOPWPPP
\\cheese()   tomato	PTNPNPPP
\\cheese()   wrap	PLPPUPPP
\\cheese()  ^ salad	PKPPUPPP
\\cheese-) with  dessert	PNOPTPPP
\\cured()  ^ gravy	PNPPRPPP
\\cured() with  sauce	PLOPUPPP
\\detail   20	PSPPMPPP
\\detail   bread	NNOPUPPP
\\detail   cherry	KUPPPPPP
\\detail   chicken	OSMPQPPP
\\detail   cream	PVNOOPPP
\\detail   dressing	PPLPTPPP
\\detail   for	WIPPPPPP
\\detail   jelly	PRSPLPPP
\\detail   milk	PONPSPPP
\\detail   ranch	PUPPKPPP
\\detail   rice	NNMPWPPP
\\detail   soup	OLRPRPPP
\\detail   vegetable	PMOPUPPP
\\detail   yogurt	OOPPRPPP
\\detail  ^ banana	PMOPTPPP
\\detail  ^ bread	UOPOMPPP
\\detail  ^ pav	NUNPNPPP
\\detail comma  dal	PMOPTPPP
\\detail comma  date	RNPPPPPP
\\detail comma  nut	PMOPUPPP
\\detail stop ^ milk	PLPPTPPP
\\detail with  cream	PLPPVPPP
\\detail with  milk	PMPPUPPP
\\detail with ^ butter	PULPOPPP
\\detail with ^ oil	POLPVPPP
\\detail with ^ sugar	OKQPUPPP
\\detail with and margarine	PMOPUPPP
\\dish()   chutney	PUOPLPPP
\\dish()   had	OMUPOPPP
\\dish()   half	PKUPPPPP
\\dish()   one	PLOPVPPP
\\dish()   onion	PQSPLPPP
\\dish()   parmesan	PVLPOPPP
\\dish()   rice	QWQPGPPP
\\dish()   roti	PUMPMPPP
\\dish()   salad	PWNPLPPP
\\dish()   soup	P[KPJPPP
\\dish()   剩	VNOPMPPP
\\dish()  ^ salad	PWPPIPPP
\\dish() and  soup	PWPPIPPP
\\dish() comma  rice	PLRPRPPP
\\dish() comma with bean	PPKPUPPP
\\dish() with  cake	PKVPOPPP
\\dish() with  dal	PLTPPPPP
\\dish() with  noodle	PLUPPPPP
\\dish() with ^ custard	OMTPPPPP
\\dish() with ^ egg	PRKPSPPP
\\dish() with and extra	OMUPOPPP
\\dish() with and vegetable	PMMPVPPP
\\dish() with comma cheese	POLPUPPP
\\dish() with comma crust	PPMPSPPP
\\dish(-   bhaji	PVPPJPPP
\\dish(-   broccoli	QTPPKPPP
\\dish(-   papad	PKPPUPPP
\\dish(-   salsa	PRRPLPPP
\\dish(-   vegetable	PSSPKPPP
\\dish(-  ^ box	TPPPMPPP
\\dish(-  ^ rice	PSRPKPPP
\\dish(- and  sauce	PUPPKPPP
\\dish(- and ^ vegetable	PRRPLPPP
\\dish(- and with gravy	PVPPJPPP
\\dish-)   bagel	PLOPVPPP
\\dish-)   bowl	PLOPUPPP
\\dish-)   box	RLOPTPPP
\\dish-)   cham	PPRPNPPP
\\dish-)   chicken	ONTPOPPP
\\dish-)   chop	PMUPNPPP
\\dish-)   half	PKVPOPPP
\\dish-)   mayonnaise	PKVPPPPP
\\dish-)   milk	PUNPMPPP
\\dish-)   pickle	PUOPLPPP
\\dish-)   pork	OMTPOPPP
\\dish-)   raita	PUNPNPPP
\\dish-)   sambal	PMSPPPPP
\\dish-)   sauce	PLVPNPPP
\\dish-)   soup	PQMPQPPP
\\dish-)   tea	PTNPNPPP
\\dish-)   trimming	OPLPTPPP
\\dish-)  ^ croissant	PMMPVPPP
\\dish-)  ^ ginger	PVOPLPPP
\\dish-) and  rice	PXOPJPPP
\\dish-) and  soup	PTPPLPPP
\\dish-) comma  chop	PTLPPPPP
\\dish-) comma  curry	PLTPPPPP
\\dish-) comma  rice	PJWPPPPP
\\dish-) comma  was	VMNPOPPP
\\dish-) stop  her	WLOPOPPP
\\dish-) with  butter	PKVPPPPP
\\dish-) with  carrot	PMTPPPPP
\\dish-) with  dip	PTMPPPPP
\\dish-) with  dressing	PRLPRPPP
\\dish-) with  poh	PLTPPPPP
\\dish-) with  pork	PLUPPPPP
\\dish-) with  soup	PULPPPPP
\\dish-) with  sugar	PULPPPPP
\\dish-) with  tofu	PSNPPPPP
\\dish-) with ^ rice	PLMPWPPP
\\dish-) with and carrot	PKUPPPPP
\\dish-) with and sauce	PLSPQPPP
\\dish-) with and tomato	PKUPPPPP
\\dish-) with and yogurt	PTLPPPPP
\\dish-) with comma 120	POLPUPPP
\\dish--  ^ dry	PPTPMPPP
\\dish--  and coleslaw	PSPPMPPP
\\dish-- with  wing	PVOPKPPP
\\dish-- with and coleslaw	PRPPOPPP
\\drink()   lime	PMMPUPPP
\\drink()   soda	PPJPWPPP
\\drink()   vibe	OPTPMPPP
\\drink-)   tea	PNOPSPPP
\\drink-)  ^ sweet	NPVPMPPP
\\egg()   mei	PMOPUPPP
\\egg()   rice	PWLPNPPP
\\egg()   roll	PLPPTPPP
\\egg()   sauce	PTPPLPPP
\\egg() and ^ feta	PVLPNPPP
\\egg() with and feta	PUKPPPPP
\\egg-)   congee	PLPPUPPP
\\fat()   tea	PUOPLPPP
\\fish()   albarino	PTOPLPPP
\\fish()   bagel	PNPPRPPP
\\fish()   corn	PTPPMPPP
\\fish()   cucumber	PUPPLPPP
\\fish()   half	PWMPMPPP
\\fish()   tomato	PWNPKPPP
\\fish-) and  sandwich	PMPPSPPP
\\fish-) comma ^ papadum	PJVPPPPP
\\food1   onion	PPLPTPPP
\\food2   bagel	PMOPTPPP
\\food2   bun	PPKPUPPP
\\food2   pecan	PVPPJPPP
\\food2  ^ vegetable	OOUPNPPP
\\food2 with ^ cheese	PPMPTPPP
\\food3   pepper	PPRPNPPP
\\food3  ^ bean	OPLPUPPP
\\food3 with  milk	PUKPPPPP
\\fruit()   oat	PLOPVPPP
\\fruit()   oatmeal	PKOPVPPP
\\fruit()   pepita	PUNPNPPP
\\fruit()   refresher	PLOPVPPP
\\fruit()   salad	PIOPXPPP
\\fruit()   seed	PVMPMPPP
\\fruit()   seltzer	PMPPSPPP
\\fruit()   smoothy	PJMPYPPP
\\fruit()   soda	PMQPSPPP
\\fruit()   tea	PLOPUPPP
\\fruit()   yakult	PVNPLPPP
\\fruit()  ^ almond	PWOPIPPP
\\fruit()  ^ jam	PLLPXPPP
\\fruit()  ^ lime	PKPPUPPP
\\fruit()  ^ mango	PNLPUPPP
\\fruit()  ^ plum	PRRPLPPP
\\fruit()  ^ soda	POLPUPPP
\\fruit()  ^ tea	PKPPVPPP
\\fruit()  ^ water	POSPMPPP
\\fruit()  and milk	PPKPUPPP
\\fruit() and ^ lime	PLPPUPPP
\\grain()   egg	PWMPMPPP
\\grain()   sauce	PSNPOPPP
\\grain()   soup	PTPPLPPP
\\grain()  ^ milk	POMPUPPP
\\grain()  comma vegetable	PONPRPPP
\\grain() comma  chicken	PPPPPPPP
\\grain() with comma 120	PNLPVPPP
\\grain-)   kenduri	PTMPOPPP
\\grain-) with  sauce	PLNPWPPP
\\measure   vegetable	PTPPLPPP
\\measure  ^ bowl	OOOPMOQV
\\measure  ^ tea	SKRPPPPP
\\measure and comma homemade	POPPQPPP
\\measure with ^ cheese	PKUPOPPP
\\meat()   carrot	PPLPTPPP
\\meat()   egg	PNMPTPPP
\\meat()   gravy	PTOPMPPP
\\meat()   pasta	PONPTPPP
\\meat()   salad	PMOPTPPP
\\meat()   soup	PKOPVPPP
\\meat()   spinach	PVPPKPPP
\\meat()   sriracha	PSOPNPPP
\\meat()   wrap	PMOPTPPP
\\meat()  ^ chip	PKPPUPPP
\\meat() and  stew	PNMPUPPP
\\meat() and ^ rice	PJPPVPPP
\\meat() with ^ gravy	PLPPTPPP
\\meat(-   cheese	VPPPKPPP
\\meat-)   gravy	PTPPLPPP
\\meat-)   green	PUMPOPPP
\\meat-) comma  bone	PMOPTPPP
\\meat-) with  rice	PTLPOPPP
\\meat-) with  sauce	PQLPSPPP
\\meat-) with and applesauce	PTMPOPPP
\\milk(-   honey	PUPPKPPP
\\milk-) and  syrup	PUKPPPPP
\\nut()   coffee	PNNPTPPP
\\nut()   milk	PLMPWPPP
\\nut()   rice	PKNPWPPP
\\nut()   salad	PKPPVPPP
\\nut()   sauce	OMNPWPPP
\\nut()   tea	PTPPLPPP
\\nut()  ^ cream	PPLPUPPP
\\nut() comma  coated	POMPSPPP
\\nut() comma  roasted	PLUPOPPP
\\nut-)   toast	PKMPXPPP
\\nut-) with and fruit	POKPVPPP
\\potato()  ^ green	PSPPMPPP
\\potato() with  sauce	PLPPUPPP
\\potato-) with  mayonnaise	PRJPTPPP
\\potato-) with ^ gravy	PTPPMPPP
\\sandwich() comma  fry	PMSPPPPP
\\sandwich() with  bean	PJWPPPPP
\\sandwich() with  bread	PPJPVPPP
\\sandwich() with  chicken	PMSPPPPP
\\sandwich() with  sauce	PNOPSPPP
\\sandwich(- with with onion	PPVPJPPP
\\sandwich-)   bun	PLUPOPPP
\\sandwich-)   coffee	PUOPLPPP
\\sandwich-)   pepper	PMUPNPPP
\\sandwich-) colon  bean	TPLPPPPP
\\sandwich-) with  bread	PPUPKPPP
\\sandwich-) with  chip	PVKPPPPP
\\sandwich-) with  onion	PLTPPPPP
\\sauce()   broccoli	PPMPSPPP
\\sauce()   milk	PMVPNPPP
\\sauce()   onion	PQKPUPPP
\\sauce()   pork	PNMPUPPP
\\sauce()   salad	PVPPJPPP
\\sauce()  ^ pita	PLPPTPPP
\\sauce()  ^ rioja	PMOPTPPP
\\sauce() with  rice	PTLPPPPP
\\sauce(- and ^ half	PONPSPPP
\\sauce-)   tea	PKPPUPPP
\\sauce-) and ^ onion	PMPPSPPP
\\seller   pizza	ONPPUPPP
\\shake()   butter	PSSPJPPP
\\shake-)   shake	PPJPVPPP
\\shake-)  ^ banana	PULPOPPP
\\snack()   coke	PUOPLPPP
\\snack()   flavored	PLWPMPPP
\\snack()   potage	PMUPNPPP
\\snack()  and cream	PMOPTPPP
\\snack(-   cup	PPSPMPPP
\\snack(-  ^ salad	PPUPKPPP
\\snack(-  and vinegar	PPUPKPPP
\\snack-) comma  flavored	PLOPVPPP
\\soup()   no	SPPSJPPP
\\soup()   noodle	POTPMPPP
\\soup()   rice	PSQPMPPP
\\soup()   안	TPOPMPPP
\\soup() with and zucchini	PLTPPPPP
\\soup-)   bisque	PMNPUPPP
\\soup-)  ^ ayam	PNKPWPPP
\\soup-) with  impit	PLTPPPPP
\\soup-) with  noodle	PLUPPPPP
\\soup-) with  rice	PSNPPPPP
\\soup-) with ^ ajitama	PLTPPPPP
\\spice()   rice	PNKPWPPP
\\spice()  ^ mayonnaise	PPLPUPPP
\\spice()  ^ oil	PPMPSPPP
\\sugar()   salmon	PMPPTPPP
\\sugar()  ^ yoajung	TOPPMPPP
\\sugar() and ^ honey	PLPPTPPP
\\sweet()   bar	PLNPWPPP
\\sweet()   butter	PNLPVPPP
\\sweet()   chocolate	POWPJPPP
\\sweet()   cinnamon	PLRPRPPP
\\sweet()   cracker	POUPLPPP
\\sweet()   egg	PJRPTPPP
\\sweet()   strawberry	PUMPNPPP
\\sweet()  ^ frappuccino	PMPPSPPP
\\sweet()  ^ milk	PVPPJPPP
\\sweet()  ^ strawberry	PNTPMPPP
\\sweet()  with bread	PPLPTPPP
\\sweet() and ^ salt	PPMPTPPP
\\sweet() with  bean	PUKPPPPP
\\sweet() with  dip	PSNPOPPP
\\sweet() with  filling	ONUPNPPP
\\sweet() with  icing	PNMPUPPP
\\sweet() with  tea	PVLPOPPP
\\sweet() with and filling	PKQPTPPP
\\sweet() with and strawberry	PTLPPPPP
\\sweet(-  ^ tea	PWPPIPPP
\\sweet-)   bean	PMUPNPPP
\\sweet-)   cheesecake	PNNPTPPP
\\sweet-)   cooky	PLOPUPPP
\\sweet-)   cream	PNTPNPPP
\\sweet-)   cup	PLWPMPPP
\\sweet-)   jelly	PMNPUPPP
\\sweet-)   milk	PSRPLPPP
\\sweet-)  ^ grape	PKRPSPPP
\\sweet-) with  icecream	PUKPPPPP
\\sweet-) with comma coated	POLPUPPP
\\unknown1   cheese	OPKVPPPP
\\unknown1   cream	NNNWPPPP
\\unknown1   for	WNPLPPPP
\\unknown1   noodle	OPKRTPPP
\\unknown1   sauce	OMOUPPPP
\\unknown1  ^ fry	MPPTOPPP
\\unknown1  ^ milk	MOPUPPPP
\\unknown1  ^ salad	TPPMPPPP
\\unknown2   bread	TLRPNPPP
\\unknown2  ^ water	RPLOSPPP
\\unknown2 comma  juice	PSMPPPPP
\\unknown3   noodle	PVPPJPPP
\\unknown3   potato	PVNPLPPP
\\unknown3   roll	TPMPOPPP
\\unknown3   sugar	PPUPKPPP
\\unknown3  ^ milk	MUNOQPPP
\\unknown3  and ate	SMPPPPPP
\\unknown3  and mushroom	PPKPUPPP
\\vegetable()   bread	PTPPMPPP
\\vegetable()   cucumber	POTPMPPP
\\vegetable()   dressing	PNXPJPPP
\\vegetable()   gnocchi	PKPPUPPP
\\vegetable()   gravy	PVMPMPPP
\\vegetable()   juice	PHNP[PPP
\\vegetable()   lime	PPMPSPPP
\\vegetable()   pasta	PNMPUPPP
\\vegetable()   rice	POOPSPPP
\\vegetable()   salad	PKOPVPPP
\\vegetable()   sandwich	PNNPTPPP
\\vegetable()   sauce	OUPPMPPP
\\vegetable()   soup	PKQPUPPP
\\vegetable()   tomato	PTPPLPPP
\\vegetable()   wine	PMOPTPPP
\\vegetable()  ^ mayonnaise	PPUPKPPP
\\vegetable()  ^ pasta	PKPPUPPP
\\vegetable()  ^ rice	POSPNPPP
\\vegetable()  ^ salad	PJPPWPPP
\\vegetable()  ^ slaw	POMPTPPP
\\vegetable()  ^ tagliatelle	PKPPUPPP
\\vegetable()  ^ tomato	PUPPJPPP
\\vegetable()  and rice	PPSPMPPP
\\vegetable() and  soup	PKPPUPPP
\\vegetable() colon and green	PPMPTPPP
\\vegetable() comma  sauce	PLOPUPPP
\\vegetable() comma and onion	PMLPWPPP
\\vegetable() stop  sauce	PLPPUPPP
\\vegetable() with  mayonnaise	PPTPMPPP
\\vegetable() with comma tomato	PPKPUPPP
\\vegetable-)   rice	PZLPKPPP
\\vegetable-)   salad	PUPPKPPP
\\vegetable-)   tea	PUOPMPPP
\\vegetable-)   tofu	PTOPMPPP
\\vegetable-)  ^ rice	PRRPLPPP
\\vegetable-) and  soup	PKPPVPPP
\\vegetable-) with  sauce	PUMPNPPP
\\vegetable-) with ^ vinaigrette	PVMPNPPP
\\yogurt()   creamer	PMNPUPPP
\\yogurt()   granola	PRQPMPPP
\\yogurt()   yogurt	PJNPXPPP
\\yogurt-)   honey	PTLPPPPP
\\yogurt-)  ^ strawberry	PJVPOPPP
]#01   bun	SQMPOPPP
]#01  ^ mochi	PKUPPPPP
]#01  and egg	RJTPPPPP
]#02   durian	WIPPPPPP
]#02  ^ orange	QLSPPPPP
]#02  with top	PTLPPPPP
]#exact   baklava	TLPPPPPP
]#exact   chia	PLTPPPPP
]#exact   chip	SITPPPPP
]#exact   for	MSPPOPPP
]#exact   honey	PLTPPPPP
]#exact   milk	PMTPPPPP
]#exact   pudding	ULPPPPPP
]#exact   raisin	PIWPPPPP
]#exact   sauce	PVKPOPPP
]#exact   seed	PKVPPPPP
]#exact   yogurt	PLUPPPPP
]#exact  ^ oat	PMSPPPPP
]#exact  ^ proat	UKPPPPPP
]#exact  ^ sugar	UMOPPPPP
]#exact comma  10	PMTPPPPP
]#exact comma  100	PLTPPPPP
]#exact with and tomato	PRNPPPPP
]#unit   bread	PPSPOPPP
]#unit   icecream	PMSPPPPP
]#unit   milk	PMUPOPPP
]#unit   sauce	PJVPPPPP
]#unit   麻酱	OTMPPPPP
]#unit  ^ chocolate	PTMPPPPP
]#unit  ^ cucumber	PKUPPPPP
]#unit  ^ vinaigrette	PMSPPPPP
]#unit  ^ whey	PLTPPPPP
]#w0   kimbap	TLPPPPPP
]#w0   tea	OMUPOPPP
]#w0  ^ lemonade	NNUOPPPP
]#w0  ^ noodle	UOLOQPPP
]#w0  ^ rice	QOMOTPPP
]#w0 comma  rice	PNSPPPPP
]#w1   vada	PLTPPPPP
]^   after	KUPPPPPP
]^   arrived	VJPPPPPP
]^   beer	UKPPPPPP
]^   bowl	JWPPPPPP
]^   box	SMPPPPPP
]^   cake	LUPPPPPP
]^   char	SMPPPPPP
]^   chicken	KVPPPPPP
]^   combo	LTPPPPPP
]^   crepe	LTPPPPPP
]^   curry	NRPPPPPP
]^   cut	MUPPPNPP
]^   dinner	SMPPPPPP
]^   filled	LTPPPPPP
]^   flatmate	SMPPPPPP
]^   for	F[PPPPPP
]^   is	VJPPPPPP
]^   latte	MWPPONPP
]^   lunch	ULPPPPPP
]^   milk	KUPPPPPP
]^   nail	XHPPPPPP
]^   needed	UKPPPPPP
]^   night	SMPPPPPP
]^   pasta	KUPPPPPP
]^   pepper	LTPPPPPP
]^   plan	TLPPPPPP
]^   problem	UKPPPPPP
]^   rice	LYPPPLPP
]^   roll	KVPPPOPP
]^   run	UKPPPPPP
]^   salad	MUPPPOPP
]^   sandwich	JXPPPOPP
]^   sauce	MSPPPPPP
]^   smoothy	NSPPPPPP
]^   soup	LRPPPSPP
]^   stuck	TLPPPPPP
]^   sushi	XHPPPPPP
]^   tea	NSPPPOPP
]^   that	KUPPPPPP
]^   thigh	UKPPPPPP
]^   tuna	LTPPPPPP
]^   vista	UKPPPPPP
]^   watch	SMPPPPPP
]^   which	LTPPPPPP
]^   while	IWPPPPPP
]^   wrap	KVPPOPPP
]^   x	JVPPPPPP
]^   后	UKPPPPPP
]^  and carrot	MSPPPPPP
]^  and i	VJPPPPPP
]^  colon my	TLPPPPPP
]^  with cake	VJPPPPPP
]^  with face	UKPPPPPP
]^  with milk	KUPPPPPP
]^  with my	KUPPPPPP
]^  with springwater	PKUPPPPP
]a   base	LNVPPPPP
]a   bowl	RKTPOPPP
]a   bun	MMXPOPPP
]a   cheese	ULPPPPPP
]a   espresso	PKUPPPPP
]a   patty	PLTPPPPP
]a   salad	PSMPPPPP
]a   shell	LNVPPPPP
]a   tortilla	PLUPPPPP
]a  ^ bun	PMUPOPPP
]a  ^ croissant	MMSPRPPP
]a  ^ egg	OPQPPPPP
]a  ^ roll	MMVPPPPP
]a  comma no	TMPPPPPP
]a  with bean	PTLPPPPP
]aunit   milk	NSQPOPPP
]aunit   syrup	OVLPPPPP
]aunit   toast	NUMPPPPP
]aunit  ^ milk	PNSPOPPP
]chatter   30	OTNPNPPP
]chatter   broth	NOTPPPPP
]chatter   bun	TKQPPPPP
]chatter   curry	MSPPPPPP
]chatter   green	SMPPPPPP
]chatter   like	LTPPPPPP
]chatter   oil	SPJPTPPP
]chatter   pie	LTPPPPPP
]chatter   pizza	TMSPMPPP
]chatter   pot	SMPPPPPP
]chatter   potato	QKRPRPPP
]chatter   rice	LQQPRQOP
]chatter   shaped	SNPPPPPP
]chatter   wafer	PNSPPPPP
]chatter  ^ butter	TKPORPPP
]chatter  ^ cheese	OMMSTPPP
]chatter  ^ coffee	JVPPPPPP
]chatter  ^ rice	MRRPPPPP
]chatter  and broccoli	KWOOPPPP
]chatter  and orange	VNLPPPPP
]chatter  and pork	OLUPPPPP
]chatter  colon romaine	MSPPPPPP
]chatter  comma 2	KUPPPPPP
]chatter  stop i	NSPPPPPP
]chatter  with break	NRPPPPPP
]chatter  with egg	MSPPPPPP
]chatter  with it	KSOSPPPP
]chatter  with rice	LRSPPPPP
]chatter with  chocolate	PNTPOPPP
]chatter with  egg	PVKPPPPP
]chatter with  oil	PTMPPPPP
]chatter with  soup	PSMPPPPP
]chatter with  thigh	OONPTPPP
]chatter with and i	MUNPPPPP
]chatter(-  ^ box	TPPPMPPP
]detail   20	PSPPMPPP
]detail   bread	NNOPUPPP
]detail   cherry	KUPPPPPP
]detail   chicken	OSMPQPPP
]detail   cream	PVNOOPPP
]detail   dressing	PPLPTPPP
]detail   for	WIPPPPPP
]detail   jelly	PRSPLPPP
]detail   milk	PONPSPPP
]detail   ranch	PUPPKPPP
]detail   rice	NNMPWPPP
]detail   soup	OLRPRPPP
]detail   vegetable	PMOPUPPP
]detail   yogurt	OOPPRPPP
]detail  ^ banana	PMOPTPPP
]detail  ^ bread	UOPOMPPP
]detail  ^ pav	NUNPNPPP
]detail comma  dal	PMOPTPPP
]detail comma  date	RNPPPPPP
]detail comma  nut	PMOPUPPP
]detail stop ^ milk	PLPPTPPP
]detail with  cream	PLPPVPPP
]detail with  milk	PMPPUPPP
]detail with ^ butter	PULPOPPP
]detail with ^ oil	POLPVPPP
]detail with ^ sugar	OKQPUPPP
]detail with and margarine	PMOPUPPP
]detail()   butter	PMMPVPPP
]detail()   lime	PPMPSPPP
]detail() and ^ salt	PPMPTPPP
]detail() stop  sauce	PLPPUPPP
]food()   100	PJPPVPPP
]food()   2	PKQPUPPP
]food()   200	ONOPUPPP
]food()   32%	PNMPVPPP
]food()   albarino	PTOPLPPP
]food()   almond	PUOPLPPP
]food()   avocado	PWOPKPPP
]food()   bagel	PNNPTPPP
]food()   baguette	OLOPVPPP
]food()   ball	PIOPXPPP
]food()   banana	PYOPIPPP
]food()   bar	PMMPWPPP
]food()   base	PPSPMPPP
]food()   basmati	PLPPTPPP
]food()   bean	P[LPIPPP
]food()   beer	MSQPNPPP
]food()   berry	PSNPOPPP
]food()   bowl	PKNPWPPP
]food()   box	PMOPTPPP
]food()   bun	PLNPVPPP
]food()   burger	PMNPUPPP
]food()   burrito	PIOPYPPP
]food()   butter	PTQPKPPP
]food()   cabbage	PSOPNPPP
]food()   cake	PKPPUPPP
]food()   cap	PUPPKPPP
]food()   caper	PUOPLPPP
]food()   casserole	PLOPUPPP
]food()   cauliflower	PNUPMPPP
]food()   chai	PUPPLPPP
]food()   cheese	PQXPHPPP
]food()   chocolate	PRUPIPPP
]food()   chutney	PQUPJPPP
]food()   cod	POLPUPPP
]food()   corn	PTSPJPPP
]food()   cracker	PTNPNPPP
]food()   cranberry	PVQPJPPP
]food()   cream	POWPKPPP
]food()   creamer	PMNPUPPP
]food()   croissant	PLOPUPPP
]food()   cucumber	PZQPEPPP
]food()   cup	PKOPVPPP
]food()   doughnut	PMOPTPPP
]food()   dressing	QMSPPPPP
]food()   dry	PNOPTPPP
]food()   ear	PVPPJPPP
]food()   edition	POVPKPPP
]food()   egg	PTPPMPPP
]food()   fajita	PLNPUPPP
]food()   feta	PLTPQPPP
]food()   flavored	PM[PHPPP
]food()   focaccia	PSPPNPPP
]food()   ginger	PPVPJPPP
]food()   gnocchi	PKPPUPPP
]food()   granola	PVQPJPPP
]food()   gravy	PTRPJPPP
]food()   had	OMTPOPPP
]food()   honey	PVQPJPPP
]food()   ice	PMLPXPPP
]food()   jjigae	PVPPKPPP
]food()   kimchi	PXMPLPPP
]food()   kiwi	PVOPLPPP
]food()   kuzhambu	PVPPJPPP
]food()   latte	PIMPZPPP
]food()   leaf	PMOPSPPP
]food()   lettuce	PTRPJPPP
]food()   mayonnaise	RLTPOPPP
]food()   mei	PLOPVPPP
]food()   mein	PJPPVPPP
]food()   mushroom	PMWPMPPP
]food()   no	SPPSJPPP
]food()   noodle	PISPUPPP
]food()   nori	POSPNPPP
]food()   oat	PKQPTPPP
]food()   olive	PWPPIPPP
]food()   omelette	PKOPUPPP
]food()   one	OOKPWPPP
]food()   onigiri	PSNPPPPP
]food()   pack	PKOPVPPP
]food()   panini	PJMPYPPP
]food()   parfait	PIPPWPPP
]food()   pasta	PKLPZPPP
]food()   pea	OXNPJPPP
]food()   pepper	PRVPIPPP
]food()   pickle	PSRPKPPP
]food()   pistachio	PVLPMPPP
]food()   plum	PVOPKPPP
]food()   pork	PMOPTPPP
]food()   pot	PMMPVPPP
]food()   potage	PMUPNPPP
]food()   pudding	PKOPVPPP
]food()   radish	PVOPKPPP
]food()   refresher	PLOPVPPP
]food()   rice	PTOPNPPP
]food()   rioja	POVPKPPP
]food()   roll	OMOPVPPP
]food()   sabzi	PUPPKPPP
]food()   salad	PFLP^PPP
]food()   sandwich	OILP\\PPP
]food()   sauce	NYNOMPPP
]food()   seed	PZMPJPPP
]food()   small	PVPPJPPP
]food()   smoothy	PHMP\\PPP
]food()   soda	PMLPWPPP
]food()   soup	PQLPTPPP
]food()   spinach	PYOPHPPP
]food()   sriracha	PTOPMPPP
]food()   stirfry	PJPPVPPP
]food()   sugar	PMUPOPPP
]food()   syrup	PWNPKPPP
]food()   taco	PLNPVPPP
]food()   tagliatelle	PJPPVPPP
]food()   tahini	SWKPKPPP
]food()   tofu	PTPPLPPP
]food()   tomato	OXNPJPPP
]food()   trifle	PWMPLPPP
]food()   turnip	PXMPKPPP
]food()   unsweetened	PTNPNPPP
]food()   vibe	OPTPMPPP
]food()   wing	PRRPKPPP
]food()   wrap	PHNP[PPP
]food()   yakult	PVNPLPPP
]food()   yogurt	PNLPVPPP
]food()   ほうれん草のおひたし	PUOPMPPP
]food()   剩	VNOPMPPP
]food()   宽粉	PMUPOPPP
]food()   米血	PLXPMPPP
]food()   안	TPOPMPPP
]food()  ^ almond	PVOPKPPP
]food()  ^ apple	PWPPIPPP
]food()  ^ arugula	PWMPLPPP
]food()  ^ baguette	PJRPUPPP
]food()  ^ banana	PUPPLPPP
]food()  ^ bean	PRPPNPPP
]food()  ^ beef	PPRPOPPP
]food()  ^ bread	PKOPVPPP
]food()  ^ bun	POKPVPPP
]food()  ^ cheese	PQWPHPPP
]food()  ^ cherry	PPTPLPPP
]food()  ^ chicken	PNTPMPPP
]food()  ^ chip	PLPPUPPP
]food()  ^ cucumber	PUPPKPPP
]food()  ^ curry	PNMPUPPP
]food()  ^ egg	PTPPMPPP
]food()  ^ frappuccino	PMPPSPPP
]food()  ^ ginger	ONVPMPPP
]food()  ^ green	PTQPKPPP
]food()  ^ honey	PVRPHPPP
]food()  ^ juice	PNPPSPPP
]food()  ^ kombucha	PLPPUPPP
]food()  ^ lemon	PSIPTPPP
]food()  ^ mango	PMOPTPPP
]food()  ^ marinara	PKPPVPPP
]food()  ^ mash	PTPPMPPP
]food()  ^ mushroom	PLUPOPPP
]food()  ^ noodle	POUPLPPP
]food()  ^ oatmeal	PLPPUPPP
]food()  ^ oil	POKPUPPP
]food()  ^ onion	PVNPKPPP
]food()  ^ parmesan	PUQPKPPP
]food()  ^ pasta	PHOPXPPP
]food()  ^ pickle	PUPPLPPP
]food()  ^ pita	PLRPRPPP
]food()  ^ plum	PRRPLPPP
]food()  ^ ragu	PNNPTPPP
]food()  ^ rice	PMTPOPPP
]food()  ^ rioja	PMOPTPPP
]food()  ^ roll	NOMPVPPP
]food()  ^ salad	PJNPXPPP
]food()  ^ salsa	PKPPUPPP
]food()  ^ sauce	PMKPYPPP
]food()  ^ slaw	PNJPXPPP
]food()  ^ soup	OINPZPPP
]food()  ^ sourdough	PTPPLPPP
]food()  ^ spaghetti	PJPPVPPP
]food()  ^ syrup	PPMPTPPP
]food()  ^ tagliatelle	PKPPUPPP
]food()  ^ tea	PMPPTPPP
]food()  ^ toast	PNNPTPPP
]food()  ^ udon	PKPPUPPP
]food()  ^ yoajung	TOPPMPPP
]food()  ^ yogurt	PVOPJPPP
]food()  ^ 公仔面	PMPPTPPP
]food()  ^ 嘴边肉	PUNPNPPP
]food()  ^ 拌饭	PUPPKPPP
]food()  and cheese	PNUPMPPP
]food()  and cream	PNPPSPPP
]food()  and juice	PPTPLPPP
]food()  and lime	POKPVPPP
]food()  and maple	PPSPMPPP
]food()  and roll	PKOPVPPP
]food()  and sauce	PSRPKPPP
]food()  comma 120	PLOPUPPP
]food()  comma vegetable	PNJPWPPP
]food()  stop toast	PPUPKPPP
]food()  with egg	PMMPVPPP
]food()  with rice	PPMPTPPP
]food()  with soda	PPVPJPPP
]food() and  bagel	PJOPWPPP
]food() and  baguette	PIOPXPPP
]food() and  bar	PLPPTPPP
]food() and  bun	PINPYPPP
]food() and  butter	PSOPNPPP
]food() and  cheese	PTTPIPPP
]food() and  drink	PJPPVPPP
]food() and  flatbread	PLPPUPPP
]food() and  for	QUQPJPPP
]food() and  muffin	PMPPTPPP
]food() and  panino	PIPPXPPP
]food() and  pita	PKOPVPPP
]food() and  pocket	PKPPUPPP
]food() and  roll	PJOPWPPP
]food() and  sandwich	PHMP[PPP
]food() and  sauce	PSSPLPPP
]food() and  soup	PVMPNPPP
]food() and  toast	PTOPLPPP
]food() and  wrap	PKPPUPPP
]food() and ^ cinnamon	PTMPOPPP
]food() and ^ dahi	NVLPPPPP
]food() and ^ honey	RLOPTPPP
]food() and ^ latte	PVKPOPPP
]food() and ^ lime	PLPPUPPP
]food() and ^ rice	PIPRUPPP
]food() and ^ salad	PNVPLPPP
]food() and ^ sauce	POSPNPPP
]food() and with rice	PNMPUPPP
]food() and with sauce	PIQPWPPP
]food() colon  soup	ONUPNPPP
]food() colon and green	PPMPTPPP
]food() comma  bun	PNNPUPPP
]food() comma  chicken	POSPOPPP
]food() comma  coated	PMOPTPPP
]food() comma  egg	PMSPPPPP
]food() comma  filled	POUPMPPP
]food() comma  finger	PLTPPPPP
]food() comma  fry	PMTPPPPP
]food() comma  iced	PVJPPPPP
]food() comma  one	POSPOPPP
]food() comma  rice	PMQPSPPP
]food() comma  roasted	PKWPNPPP
]food() comma  salad	PVKPOPPP
]food() comma  still	VOLPOPPP
]food() comma and baguette	PMNPUPPP
]food() comma and potato	PPMPRPPP
]food() comma comma 120	PJOPWPPP
]food() comma comma lime	UMOPPPPP
]food() comma comma sauce	PLPPUPPP
]food() comma comma vegetable	PLNPWPPP
]food() comma with bean	PPKPUPPP
]food() comma with side	PXHPPPPP
]food() line ^ rice	PVKPPPPP
]food() stop  rice	PUMPOPPP
]food() with  beef	PLTPPPPP
]food() with  berry	PSNPPPPP
]food() with  bread	PMNPVPPP
]food() with  butter	OUKPQPPP
]food() with  cake	PJWPOPPP
]food() with  dal	PMTPPPPP
]food() with  dip	PWJPOPPP
]food() with  filling	ONUPNPPP
]food() with  flake	PKUPPPPP
]food() with  floss	PUMPNPPP
]food() with  fry	PTMPPPPP
]food() with  icing	PNMPUPPP
]food() with  lane	XMLPOPPP
]food() with  mayonnaise	POUPLPPP
]food() with  oil	PUMPOPPP
]food() with  rice	OQLPTPPP
]food() with  salad	PROPPPPP
]food() with  sauce	OLMPYPPP
]food() with  soup	PQQPOPPP
]food() with  water	PMTPPPPP
]food() with  yogurt	PSNPOPPP
]food() with ^ cab	UNMPPPPP
]food() with ^ egg	PRKPSPPP
]food() with ^ gravy	OKPPVPPP
]food() with ^ ham	PUMPOPPP
]food() with ^ honey	OSOPOPPP
]food() with ^ mustard	PXIPOPPP
]food() with ^ olive	TJSPPPPP
]food() with ^ rye	OJNPXPPP
]food() with ^ sugar	OPUPLPPP
]food() with ^ tomato	PKNPWPPP
]food() with and apple	PKUPPPPP
]food() with and bacon	PLVPOPPP
]food() with and butter	OVJPQPPP
]food() with and chip	PUKPPPPP
]food() with and cracker	NUNPOPPP
]food() with and extra	NTPPNPPP
]food() with and filling	PKQPTPPP
]food() with and her	TNNPOPPP
]food() with and mozzarella	PULPPPPP
]food() with and parmesan	PWIPPPPP
]food() with and pea	PJVPPPPP
]food() with and strawberry	PTLPPPPP
]food() with and vegetable	PPKPVPPP
]food() with and zucchini	PLTPPPPP
]food() with comma 120	PMMPVPPP
]food() with comma cheese	POLPVPPP
]food() with comma crust	PPMPSPPP
]food() with stop a	PSNPOPPP
]food(-   bhaji	PVPPJPPP
]food(-   broccoli	QTOPLPPP
]food(-   broth	PPUPKPPP
]food(-   cheese	URPPIPPP
]food(-   cup	PPSPMPPP
]food(-   honey	PTPPMPPP
]food(-   papad	PKPPUPPP
]food(-   poriyal	PVPPJPPP
]food(-   rice	PLVPOPOP
]food(-   salsa	PRQPMPPP
]food(-   vegetable	PRRPMPPP
]food(-  ^ butter	PUOPLPPP
]food(-  ^ rice	PSRPLPPP
]food(-  ^ salad	PRTPJPPP
]food(-  ^ sambal	PUPPKPPP
]food(-  ^ tea	PVPPJPPP
]food(-  and vinegar	PPUPKPPP
]food(- and  at	PKPPUPPP
]food(- and  sauce	PUPPKPPP
]food(- and ^ half	PONPSPPP
]food(- and ^ vegetable	PRRPLPPP
]food(- and with gravy	PVPPJPPP
]food(- with  cream	PXNPLPPP
]food(- with ^ water	SPSPJPPP
]food(- with with onion	PPVPJPPP
]food-)   9%	PPTPMPPP
]food-)   apple	PVJPPPPP
]food-)   arugula	PVLPNPPP
]food-)   avocado	PWNPKPPP
]food-)   bagel	PGOPZPPP
]food-)   banana	PYPPGPPP
]food-)   bean	PUOPLPPP
]food-)   beansprout	PNTPNPPP
]food-)   bisque	PMNPUPPP
]food-)   blueberry	PUPPLPPP
]food-)   bowl	PHOPYPPP
]food-)   box	QLOPTPPP
]food-)   brew	PSMPPPPP
]food-)   bun	PJQPWPPP
]food-)   burger	PMMPVPPP
]food-)   cham	PPRPNPPP
]food-)   cheesecake	PNNPTPPP
]food-)   chicken	ONTPOPPP
]food-)   chip	PKRPSPPP
]food-)   chop	PMUPNPPP
]food-)   chow	PKPPUPPP
]food-)   choy	PRPPNPPP
]food-)   co	PUPPKPPP
]food-)   coffee	PXMPKPPP
]food-)   coke	PVOPKPPP
]food-)   coleslaw	PQPPPPPP
]food-)   congee	PLPPUPPP
]food-)   cooky	PLOPUPPP
]food-)   cream	OPVPLPPP
]food-)   crunch	PUQPKPPP
]food-)   cup	PMUPMPPP
]food-)   curd	PVMPMPPP
]food-)   dal	PUNPMPPP
]food-)   doughnut	PNMPUPPP
]food-)   dressing	PRTPJPPP
]food-)   flavored	PJ^PHPPP
]food-)   grape	PVNPLPPP
]food-)   half	PLUPNPPP
]food-)   honey	PWLPMPPP
]food-)   hummus	PTPPLPPP
]food-)   jelly	PMNPUPPP
]food-)   jerky	PTOPLPPP
]food-)   juice	PUMPNPPP
]food-)   kale	PROPPPPP
]food-)   kenduri	PTMPOPPP
]food-)   kimchi	PXJPNPPP
]food-)   kombucha	PMNPUPPP
]food-)   lettuce	POTPNPPP
]food-)   level	UOOPMPPP
]food-)   lime	PLQPSPPP
]food-)   lowsugar	PSOPNPPP
]food-)   mango	PJWPPPPP
]food-)   meal	TSPPJPPP
]food-)   milk	PSRPLPPP
]food-)   o	PPSPNPPP
]food-)   onion	PLVPNPPP
]food-)   peanut	PPSPNPPP
]food-)   pepper	PMTPNPPP
]food-)   pork	PLWPMPPP
]food-)   potato	SQSPJPPP
]food-)   raita	PVNPLPPP
]food-)   rice	PXLPMPPP
]food-)   rm	PMSPPPPP
]food-)   salad	PWJPPPPP
]food-)   sambal	PMTPOPPP
]food-)   sandwich	PHOPZPPP
]food-)   sauce	PVRPIPPP
]food-)   set	VLOPOPPP
]food-)   soup	PTLPPPPP
]food-)   spinach	PXNPJPPP
]food-)   tea	PSLPQPPP
]food-)   toast	PLMPWPPP
]food-)   tofu	PVPPKPPP
]food-)   trimming	OPLPTPPP
]food-)   vegetable	PVQPIPPP
]food-)   water	PUOPLPPP
]food-)  ^ apple	PTPPMPPP
]food-)  ^ ayam	PNIPYPPP
]food-)  ^ bacon	PSSPKPPP
]food-)  ^ banana	PXLPLPPP
]food-)  ^ ginger	PVOPLPPP
]food-)  ^ honey	PRSPKPPP
]food-)  ^ koppepan	PNOPTPPP
]food-)  ^ lemonade	PQKPTPPP
]food-)  ^ mango	PKWPNPPP
]food-)  ^ orange	PQPPOPPP
]food-)  ^ pea	PRQPMPPP
]food-)  ^ rice	PRSPKPPP
]food-)  ^ sabzi	PJPPVPPP
]food-)  ^ salsa	PSRPKPPP
]food-)  ^ soup	OLOPVPPP
]food-)  ^ spinach	PVNPLPPP
]food-)  comma carrot	PPUPKPPP
]food-)  with rice	PLVPNPPP
]food-) and  bagel	PNPPSPPP
]food-) and  bean	PVNPLPPP
]food-) and  bun	PLPPTPPP
]food-) and  chip	PUPPLPPP
]food-) and  ciabatta	PKPPUPPP
]food-) and  coffee	PQPPOPPP
]food-) and  roll	PHOPXPPP
]food-) and  sandwich	PJPPVPPP
]food-) and  wrap	TJOPSPPP
]food-) and ^ onion	PMPPSPPP
]food-) and ^ rice	PUKPPPPP
]food-) colon  bean	TPLPPPPP
]food-) colon  noodle	PNUPOPPP
]food-) comma  bone	PMOPTPPP
]food-) comma  chop	PUKPPPPP
]food-) comma  coated	PLUPOPPP
]food-) comma  curry	PLTPPPPP
]food-) comma  one	OLUPOPPP
]food-) comma  rice	PJUPQPPP
]food-) comma  sausage	PMTPOPPP
]food-) comma  steak	PSNPOPPP
]food-) comma  was	VMNPOPPP
]food-) comma ^ cheese	PMOPTPPP
]food-) comma ^ papadum	PKUPPPPP
]food-) stop  her	WLOPOPPP
]food-) with  account	UPKPPPPP
]food-) with  bread	PSQPMPPP
]food-) with  carrot	PLTPPPPP
]food-) with  chicken	PLUPOPPP
]food-) with  chip	PTLPPPPP
]food-) with  cream	PXKPNPPP
]food-) with  curry	PVKPPPPP
]food-) with  dessert	PNOPTPPP
]food-) with  dip	PUKPPPPP
]food-) with  dressing	PQJPVPPP
]food-) with  egg	PKUPPPPP
]food-) with  from	PKWPOPPP
]food-) with  impit	PLTPPPPP
]food-) with  inside	PLUPPPPP
]food-) with  mayonnaise	PRLPRPPP
]food-) with  onion	PJVPPPPP
]food-) with  poh	PLTPPPPP
]food-) with  pok	PLTPPPPP
]food-) with  pork	PLUPPPPP
]food-) with  rice	PWLPNPPP
]food-) with  ring	PSMPPPPP
]food-) with  street	UOMPOPPP
]food-) with  sugar	PTMPPPPP
]food-) with  tofu	PSNPPPPP
]food-) with  water	PMTPOPPP
]food-) with ^ ajitama	PLTPPPPP
]food-) with ^ broth	OMUPOPPP
]food-) with ^ gravy	PVOPKPPP
]food-) with ^ lemon	PJVPPPPP
]food-) with ^ milk	PORPOPPP
]food-) with ^ rice	ONMPVPPP
]food-) with ^ syrup	PLSPQPPP
]food-) with ^ vegetable	PKQPTPPP
]food-) with ^ vinaigrette	PVMPNPPP
]food-) with ^ water	RMWPKPPP
]food-) with and achaar	PRNPPPPP
]food-) with and bean	PSMPPPPP
]food-) with and butter	PTNPOPPP
]food-) with and carrot	PKUPPPPP
]food-) with and cheese	PPKPVPPP
]food-) with and fruit	POKPVPPP
]food-) with and nut	PMNPUPPP
]food-) with and pea	PTLPPPPP
]food-) with and tomato	PKTPQPPP
]food-) with and vegetable	PGVPTPPP
]food-) with and vinegar	PKUPPPPP
]food-) with comma 120	POKPVPPP
]food-) with comma coated	POLPUPPP
]food-) with comma egg	PPRPNPPP
]food--   butter	POTPLPPP
]food--  ^ dry	PPTPMPPP
]food--  and coleslaw	PSPPMPPP
]food-- and ^ cheese	RSPPKPPP
]food-- with  wing	PVOPKPPP
]food-- with and coleslaw	PRPPOPPP
]food-- with and tea	PWNPKPPP
]food1   onion	PPLPTPPP
]food2   bagel	PMOPTPPP
]food2   bun	PPKPUPPP
]food2   pecan	PVPPJPPP
]food2  ^ vegetable	OOUPNPPP
]food2 with ^ cheese	PPMPTPPP
]food3   pepper	PPRPNPPP
]food3  ^ bean	OPLPUPPP
]food3 with  milk	PUKPPPPP
]measure   vegetable	PTPPLPPP
]measure  ^ bowl	OOOPMOQV
]measure  ^ tea	SKRPPPPP
]measure and comma homemade	POPPQPPP
]measure with ^ cheese	PKUPOPPP
]seller   pizza	ONPPUPPP
]unknown1   cheese	OPKVPPPP
]unknown1   cream	NNNWPPPP
]unknown1   for	WNPLPPPP
]unknown1   noodle	OPKRTPPP
]unknown1   sauce	OMOUPPPP
]unknown1  ^ fry	MPPTOPPP
]unknown1  ^ milk	MOPUPPPP
]unknown1  ^ salad	TPPMPPPP
]unknown2   bread	TLRPNPPP
]unknown2  ^ water	RPLOSPPP
]unknown2 comma  juice	PSMPPPPP
]unknown3   noodle	PVPPJPPP
]unknown3   potato	PVNPLPPP
]unknown3   roll	TPMPOPPP
]unknown3   sugar	PPUPKPPP
]unknown3  ^ milk	MUNOQPPP
]unknown3  and ate	SMPPPPPP
]unknown3  and mushroom	PPKPUPPP
^ #0.003 	TPOPNPOP
^ #0.02 	XMOOMNNT
^ #0.03 	UOOOOOOO
^ #0/00 	UOQOOLRO
^ #0/00 ^	MOOOONVS
^ #0/000 	TOOPNPOP
^ #0/000 ^	VOOPNPOP
^ #00 	UOOOOOOO
^ #00 colon	VOPPNOPP
^ #01 	RPPPPKTO
^ #01 ^	QPPPPMRQ
^ #01 colon	XPPPPLLP
^ #01 with	WPPPONLP
^ #01size ^	OPPPONTP
^ #02 	XMQOMKRP
^ #02 ^	POOPOMTR
^ #02 colon	UPPPSMLP
^ #02 comma	SPPPPOOP
^ #02size ^	OPOPNNVP
^ #03 	]OPOPJKO
^ #03 colon	XOPPOLOP
^ #04 	ZNNOOOPO
^ #04 colon	VOPPNONP
^ #05 	WOPOKQMS
^ #exact 	VOOONLQR
^ #exact ^	QOOOOKTT
^ #exact with	NPPPPMOV
^ #unit 	TMSOORKP
^ #unit ^	QNOOOJUU
^ #unit comma	QPPPPMQR
^ #w0 	ONPOQNQT
^ #w0 ^	NOOOONTU
^ #w0 comma	LPOPPPVP
^ #w0 stop	VPOPOOLR
^ #w0 with	QOOPONPT
^ #w1 	SOOPPITQ
^ #w2 	SMOONMTR
^ #w2 ^	QOOPNNVQ
^ #w2 and	UPPPOONP
^ #w2 comma	SPPPPNPP
^ #w2size 	OPPPPOTP
^ #w3 	WPOOMORO
^ #w3 and	MMPOSUOP
^ #w4 	[NNNNNPO
^ #w5 	QMOOOWOO
^ a 	YOOOOGSP
^ a ^	MPPPROSP
^ a stop	VPPPPLOP
^ asize 	TOOPPJUP
^ aunit 	VNOONNQO
^ aunit ^	POOPQMRT
^ aunit comma	RPPPOJTR
^0 #02 	KOPPPQUP
^0 #exact 	SOPPQSLO
^0 aunit 	HOOPP\\OP
^1 #02 	KOPPPZLP
^1 #03 	KMPPO[NP
^1 #04 	KOTPPTPP
^1 #exact 	QOPPOWKO
^1 #exact stop	PPPPPNSP
^1 #unit 	NPPOOUPO
^1 #w0 	UNOPOMSO
^1 #w0 and	MPPPPOUO
^1 #w0 with	OPPPOOTO
^1 #w2 	NUPPRONO
^1 #w3 	NMPPPVPP
^1 asize 	LOPPPWOP
^1 aunit 	OOOOOWNO
^2 #0.02 	QHPPPWPP
^2 #0/00 	NNOOP[KO
^2 #01 	KMNOOaLO
^2 #01 comma	KPPPOPWP
^2 #01 line	QPPPPKUP
^2 #01 stop	ZOPPPFRP
^2 #01 with	QPPPOLUP
^2 #01size 	NNOPOVPO
^2 #02 	FPNOMdLO
^2 #02 colon	UPPPQKPP
^2 #02 comma	OPPPOLWP
^2 #02 stop	WOOPOOMO
^2 #02 with	MPOPOJ[P
^2 #02size 	ONOPOXMP
^2 #03 	ENOOOdLO
^2 #03 comma	SPPPPMPP
^2 #03size 	MIOPP\\PP
^2 #04 	FOOPRZQP
^2 #05 	MPPPPPTP
^2 #exact 	MONOPbGN
^2 #exact comma	MPPPPLYO
^2 #exact line	PPPPPKVP
^2 #unit 	LNMNNhGN
^2 #unit and	PPOPPLVO
^2 #unit comma	OOPPPJYO
^2 #unit with	PPOPRJUO
^2 #w0 	QPQON]HL
^2 #w0 and	OPOPOMYN
^2 #w0 comma	QPOPOKUQ
^2 #w0 line	NPOPQKUR
^2 #w0 with	OPOPQLSR
^2 #w0size 	NMPOMWRO
^2 #w1 	LMPOOaIO
^2 #w1 comma	XPPPPKNP
^2 #w1 with	UQOPNJRP
^2 #w1size 	NNOONZNO
^2 #w2 	NJPONbLN
^2 #w2 with	OOPPONVP
^2 #w2size 	NNPPOXNP
^2 #w3 	FOOOP\`NO
^2 #w4 	LKPPPZPP
^2 a 	OMNNO]MN
^2 a stop	VPPPPJPP
^2 a with	NRPPTGUP
^2 aexact 	MOPOOXOO
^2 asize 	MMOON]NO
^2 aunit 	PNNNMbIN
^2 aunit and	NPPPOMWP
^2 aunit comma	VPPPPIRP
^2 aunit with	RPPPPJUP
^3 #02 	RPPPTNMP
^3 #02 comma	SPPPPOOP
^3 #02 stop	SPPPPMRP
^3 #02 with	QPPPNJXP
^3 #03 	PRPPQKRP
^3 #05 	LRPPQOSP
^3 #exact 	MOPPOVOQ
^3 #unit 	QKOPOSSO
^3 #unit line	PPPPPNUN
^3 #unit with	PPPPPNSP
^3 #w0 	LOPPTUMP
^3 #w2 	NVNPSNNO
^3 #w2 with	NPPPPOTP
^3 #w3 	UNPPQNOP
^3 a 	TPPPONPP
^3 asize 	VOPPPMOP
^4 #03 	URPPSFQP
^4 #04 	OVQOQJPO
^4 #05 	QOPOSPON
^4 #exact comma	SPPPPKPR
^4 #exact line	PPPPPMUP
^4 #exact stop	QPPPPIXP
^4 #exact with	RPPPPJTP
^4 #unit 	SUOPOGRP
^4 #unit comma	SPPPPLTN
^4 #unit with	PPPPPMTP
^4 #w2 	PVPPPKPP
^4 #w3 	VQPPOKPP
^4 #w4 	SSPPPKPP
^4 aunit 	UOPPPMPP
_ #0.05 	VMPPPNPP
_ #00 colon	ROPPPPPP
_ #01 colon	RPPPUJOP
_ #02 colon	TPPPPPNP
_ #02 comma	NOPPPOTP
_ #02 stop	MPPPPSPP
_ #02size 	ONPPPUOP
_ #03 	OPOOTNOO
_ #04 	NPOOURMO
_ #04 colon	QOOPUMOP
_ #05 	MPOORPOT
_ #exact 	SNPPPPRO
_ #exact comma	UOPPPKRO
_ #unit with	OOPOPUOO
_ #w0 	PPOOQSRL
_ #w0 comma	NOPPPUPO
_ #w0size 	NLPPPWOP
_ #w1 with	LPPPPWOP
_ #w1size 	NOPPPTPP
_ #w2 with	NOPPPVOP
_ a and	MPPPOTPP
_ a colon	MPPPPTPP
_ aunit 	ROOOOROP
_ aunit comma	NOPPPOVO
_0 #02 	NPPPNVNP
_0 #exact 	TPPPSMON
_0 #exact colon	PPPPPVKP
_0 #exact comma	QPPPPQKS
_0 #unit 	QORPOUKO
_0 #unit with	MOPPPUOP
_0 aunit with	QOOOOUOO
_1 #02 	PPRPRRKP
_1 #02 colon	NPOPOVMP
_1 #02 comma	VPOPPNMP
_1 #exact comma	OPPPPUQL
_1 #exact with	PPPPPVLP
_1 #unit 	OPPPOVNO
_1 #unit with	MPOPPWNO
_1 #w0 	TOOOONOS
_1 aunit with	OPPPPSPP
_2 #0.02 	POOONOWO
_2 #0/00 comma	MONPOSQR
_2 #01 	QOPONPSP
_2 #01 with	NOOPPWNP
_2 #01size 	OPPPMQTP
_2 #02 	ROOOLMWP
_2 #02 colon	LPOPONXP
_2 #02 comma	LOOPOPUR
_2 #02 line	UOOOOPNO
_2 #02 with	QPOPOUMP
_2 #02size 	PPPPNPTP
_2 #03 	QOOOKL[O
_2 #03 colon	MPOPPTQP
_2 #03 comma	MPPPOSRP
_2 #04 	MPPPLNYP
_2 #exact 	NOOONQVP
_2 #exact colon	OPOPPIZP
_2 #exact comma	NOOPOOTQ
_2 #exact line	OPPPPTNP
_2 #exact stop	OPPPPKZM
_2 #exact with	NOOPOYMO
_2 #unit 	NOPONLYQ
_2 #unit comma	POPOONSR
_2 #unit stop	OPPPPPNU
_2 #unit with	WONOOUJN
_2 #w0 	POPOOMPU
_2 #w0 and	QPNPNSNR
_2 #w0 colon	OPSPPNMT
_2 #w0 comma	POOOPNPV
_2 #w1 	UOPOMKTP
_2 #w1 and	LRPPOSQP
_2 #w1 stop	IPPPPTTP
_2 #w2 	UQQOLMRO
_2 #w2 and	NOPONTSO
_2 #w2 comma	PNOOOTOR
_2 #w3 comma	LPOPOOWP
_2 #w4 	HPOPPPZP
_2 #x1 	ONOPNPWP
_2 #x2 	OOOONOWO
_2 #x3 	OOPPNPUP
_2 a and	ROOOMSPO
_2 a stop	OPPPOTQP
_2 a with	UOOOPOOO
_2 asize and	OOPPOUOP
_2 aunit 	LOOONPXQ
_2 aunit and	TOOOORNO
_2 aunit comma	POOOOMUQ
_2 aunit with	UOOOPPNO
_3 #0.002 	TPOPNPOP
_3 #0.02 	YOOONNOO
_3 #02 	ROQOSPLO
_3 #02 line	VPPPPLOP
_3 #02 stop	RPPPPLSP
_3 #04 	OPOPMPVP
_3 #05 	WPOPMPOO
_3 #exact colon	OPPPPNPT
_3 #unit 	POOPNSNR
_3 #w2 	UOOORQKP
_3 #w2 and	POPOOTOP
_3 #w2 with	PONPOTOP
_4 #0,0005 	UPPPMPOP
_4 #0.003 	UPOPNPOP
_4 #03 	WOQOLTHQ
_4 #04 	ROSONOOO
_4 #04 and	NOPPNVPP
_4 #04 colon	VOOPOOOP
_4 #05 	VNQONORM
_4 #05 comma	VPOPOPOO
_4 #exact 	SPOOOQIU
_4 #unit 	VPPPOSGS
_4 #unit stop	OPPPPPVL
_4 #w3 	UOOOQMQO
_4 #w3 comma	QNOONVOO
_4 #w4 	WOOOOQMO
_4 #w5 	WNPOOOOO
\`#0.02 food() false	NMPPPVPP
\`#0.02 food() true	LKPPPYPP
\`#0.02 food2 true	XMPPNOPP
\`#0.02 food3 true	LOPPPOPU
\`#0.02 unknown3 false	[KOOPMOO
\`#0.05 chatter false	SOPPPOPP
\`#0/00 ^ undefined	MOOOONVS
\`#0/00 chatter false	XRSPOILP
\`#0/00 food() true	NOPPPTPP
\`#0/00 food() undefined	ONOPN[LO
\`#0/000 ^ undefined	VOOPNPOP
\`#0/002 chatter false	VMPPNOPP
\`#01 #01 false	VPPPPJPP
\`#01 #unit false	JPPPPVPP
\`#01 ^ undefined	QPPPPMRQ
\`#01 chatter false	XQPPOGRP
\`#01 chatter undefined	WPPPPQIP
\`#01 detail undefined	NPPPTNOP
\`#01 detail(- false	NPPPPWMP
\`#01 food() false	NOOOPWNO
\`#01 food() true	SPPPPIUP
\`#01 food() undefined	MOOOPWNQ
\`#01 food(- false	POOOPTOO
\`#01 food2 false	IPPPPXPP
\`#01 food3 false	UPPPPLPP
\`#01 food3 undefined	LPPPPQSP
\`#01 unknown3 undefined	LPRPOVMP
\`#01size ^ undefined	OPPPONTP
\`#01size food() false	ONPPOXMP
\`#01size food() true	PPPPPMSP
\`#02 #03 false	LPPPPRTP
\`#02 #03 true	TPPPPLQP
\`#02 #exact false	QPPPPNRP
\`#02 #unit false	MPPPUNQP
\`#02 #w2 false	LOPPPTPP
\`#02 ^ undefined	POOPOMTR
\`#02 chatter false	TOPPPLSP
\`#02 chatter true	ZOQPOJMP
\`#02 chatter undefined	QPPPOMSP
\`#02 detail false	MPPPUMQP
\`#02 detail true	KPPPN\\MP
\`#02 detail(- true	KOPPP\\KP
\`#02 energy undefined	UPPPPKPP
\`#02 food() false	LPOOMUVO
\`#02 food() true	HMOONcMO
\`#02 food() undefined	UOPPONQP
\`#02 food(- false	NTPPOKVP
\`#02 food(- true	INPPNfGP
\`#02 food1 false	SPPPRKRP
\`#02 food1 true	SOPPPMOS
\`#02 food2 false	NWRPOIPP
\`#02 food3 false	VOPPOQLP
\`#02 food3 true	HQPPOSSR
\`#02 unknown1 true	ZPPPQGOP
\`#02 unknown3 false	]OQPOFNP
\`#02 unknown3 true	LOPPRUOP
\`#02 unknown3 undefined	QPRPRQKP
\`#02size ^ undefined	OPOPNNVP
\`#02size food() true	OOOPPVNP
\`#02size food(- true	ONPPPVMP
\`#03 #03 false	KRPPOOUP
\`#03 #04 false	YPPPPLLP
\`#03 chatter false	ZRPPOGOO
\`#03 chatter true	SPPPONPP
\`#03 chatter undefined	SPPPOOOP
\`#03 detail false	LOPPRUMP
\`#03 detail(- true	MOPPPVOP
\`#03 food() false	GPPPQXQP
\`#03 food() true	FLOOMdNO
\`#03 food() undefined	RNPPQQOP
\`#03 food(- true	KPPPOWPP
\`#03 food2 false	MRSPTMMP
\`#03 food3 false	VOPPPMOP
\`#03 seller false	LOPPPUPP
\`#03 unknown3 false	VPPPOJQP
\`#03 unknown3 true	MOPPQTOP
\`#03 unknown3 undefined	UPPPONNP
\`#04 chatter false	LTPPQLSP
\`#04 chatter true	RMOPPSNP
\`#04 food() false	MRRPSNOP
\`#04 food() true	JLOPOZRP
\`#04 food(- true	KMPPPYPP
\`#04 food1 true	UNPPPNPP
\`#04 food2 false	NVPPPNOP
\`#04 food2 undefined	LOPPQTPP
\`#04 food3 false	SNPPPQOP
\`#04 unknown3 false	UNPPOLSP
\`#05 food() false	GTPPPPVP
\`#05 food() undefined	TPPPNOOP
\`#05 food1 true	KTTPOPOO
\`#05 unknown1 false	UNPPPOPN
\`#05 unknown1 true	VNPPOOPO
\`#05 unknown3 false	NQPPNTOP
\`#05 unknown3 true	WMPPMQPO
\`#05 unknown3 undefined	LPPPOPPV
\`#exact #03 false	SPPPPKRP
\`#exact #exact false	KOPPOTSP
\`#exact #unit false	OPPPPLUP
\`#exact ^ undefined	QOOOOKTT
\`#exact chatter false	VPPPOITP
\`#exact chatter undefined	NPPPOJQX
\`#exact chatter(- false	NPPPSVKO
\`#exact detail false	UOPPSLOO
\`#exact detail true	NPPPOUOP
\`#exact detail undefined	LPPPPIZR
\`#exact detail(- false	MOPPNXOO
\`#exact food() false	OOOONVRN
\`#exact food() true	NOPPP[IO
\`#exact food() undefined	ROOPPULO
\`#exact food(- false	POOONURO
\`#exact food(- true	NPPPPPTO
\`#exact food2 undefined	VPPPPMMP
\`#exact measure(- false	OPPPPSOP
\`#exact unknown1 false	RPPPPIVP
\`#exact unknown3 undefined	NPPPPZJO
\`#unit #02 false	PPPPPKVP
\`#unit #03 false	ROPPPLTO
\`#unit #04 false	UPPPPNMP
\`#unit #exact false	MNPPPSRP
\`#unit #exact undefined	OOPPPNUP
\`#unit #unit false	OOPPPNUP
\`#unit ^ undefined	QNOOOJUU
\`#unit chatter false	SPOONKWN
\`#unit chatter true	UNPPOLSO
\`#unit chatter undefined	NPOPSLQS
\`#unit chatter(- false	OOPPPWKP
\`#unit detail true	NPPPPVMP
\`#unit detail(- false	OPOPOWLP
\`#unit food() false	ORMONVON
\`#unit food() true	SOOPOSMO
\`#unit food() undefined	NMPOOVQP
\`#unit food(- false	OQOOOWNO
\`#unit food1 false	PPPPPWJP
\`#unit unknown1 false	SPRPOJRO
\`#unit unknown3 undefined	NNPPOTPP
\`#w0 #01 false	OPPPRMTO
\`#w0 #02 false	MPNPONXP
\`#w0 #unit false	NPPPONWO
\`#w0 #w0 false	RSPPPKNS
\`#w0 #w0 undefined	SPOPONNT
\`#w0 #w2 undefined	UPPPPOMP
\`#w0 ^ undefined	NOOOONTU
\`#w0 chatter false	SPOOPLPS
\`#w0 chatter undefined	MOOPNMUU
\`#w0 detail false	NPOPPXMP
\`#w0 detail(- false	SOPPRSLN
\`#w0 food() false	NQPOOWPL
\`#w0 food() undefined	NMROMZMN
\`#w0 food(- false	JQNOQXPO
\`#w0 food2 false	MPOPOUQP
\`#w0 food2 true	PPSPSMPM
\`#w0 food3 false	OPPPSQMQ
\`#w0 unknown1 false	XPOPPKNP
\`#w0 unknown3 false	NRNPOLXO
\`#w1 a false	VPPPPOLP
\`#w1 chatter false	WOOOONNO
\`#w1 chatter true	YPPPPIOP
\`#w1 chatter undefined	VPPPPMNP
\`#w1 detail false	JPPPPXOP
\`#w1 detail(- false	MPOPOXOP
\`#w1 energy false	OPPPTNOP
\`#w1 food() false	PNOPOWNO
\`#w1 food() undefined	MQOPNRTP
\`#w1 food(- false	POOOPUNO
\`#w1 measure false	XOPPOMMP
\`#w1size food() false	OOOPOWMP
\`#w2 #w1 false	MPPPPPTP
\`#w2 ^ undefined	QOOPNNVQ
\`#w2 chatter false	UOPPOJUP
\`#w2 chatter true	XMOOOPNO
\`#w2 chatter undefined	NPPPPNUP
\`#w2 chatter(- true	ONPPPSPP
\`#w2 detail true	LMPPPTTP
\`#w2 detail() false	LNPPPXOP
\`#w2 detail(- true	PLPPOWOP
\`#w2 energy false	NOPPPLPW
\`#w2 food() false	NTOPPOQP
\`#w2 food() true	RJNOM\\NO
\`#w2 food(- false	NUPPQLPP
\`#w2 food(- true	NLOOO^LO
\`#w2 unknown1 false	UPPPPOMP
\`#w2 unknown1 true	RSPPSJOP
\`#w2 unknown2 false	LOPPPVOP
\`#w2 unknown2 true	QVPPPIPP
\`#w2size #w1 true	OPPPPOTP
\`#w2size food() true	NNPPOVOP
\`#w3 #w4 false	UOPPPMPP
\`#w3 #w4 undefined	UPPPMPOP
\`#w3 chatter false	VNPPONPP
\`#w3 chatter true	VPPPOMOP
\`#w3 detail() true	MOPOOWPO
\`#w3 detail(- true	LMPPPXOP
\`#w3 food() true	MNOOQXNO
\`#w3 food() undefined	YPPPPHPP
\`#w3 food(- true	OMOONXOO
\`#w3 food2 false	PTPPPMPP
\`#w3 unknown2 false	KPPPPUPP
\`#w3 unknown3 undefined	LPPPNOXP
\`#w4 chatter false	WOOONOOO
\`#w4 food() true	LKPPPYPP
\`#w5 chatter false	OOOOOUOO
\`#w5 food2 false	NTPPPNPP
\`a ^ undefined	MPPPROSP
\`a chatter false	SOPPQJTP
\`a chatter undefined	OPOPQNSP
\`a chatter(- false	IPPPQXOP
\`a detail undefined	SPPPPKOT
\`a detail(- false	OOOONWOO
\`a food() false	ROOOOSNO
\`a food() undefined	NOOOPTRO
\`a food(- false	KNOOP[NO
\`a food1 false	VPPPOJQP
\`a food1 true	SPPPPMPP
\`a food2 false	RPPPPOPP
\`a food3 undefined	MPPPOUPP
\`a seller false	KPPPPUPP
\`a unknown1 false	ZPPPPGPP
\`a unknown2 false	UPPPOKQP
\`aexact chatter false	VOPPMNOP
\`asize #w1 undefined	OPPPPNTP
\`asize chatter false	VPPPPJQP
\`asize detail(- false	MOPPPVOP
\`asize food() false	NNPPOVOP
\`asize food() undefined	NOOPOXNP
\`asize seller false	MOPPPUOP
\`asize unknown1 false	RPPPPLSP
\`aunit #unit false	RPPPPKSP
\`aunit ^ undefined	POOPQMRT
\`aunit a false	TPPPOJTP
\`aunit chatter false	ROPOPLTQ
\`aunit chatter undefined	QOPPPNRP
\`aunit chatter(- false	LOOPOXOO
\`aunit detail false	MOPPPXMP
\`aunit detail(- false	MOPPPWNP
\`aunit food() false	LOOOO]LO
\`aunit food() true	OOOPOXLP
\`aunit food() undefined	QNOOOUPO
\`aunit food(- false	OPOOOXMO
\`aunit food(- true	VPPPPMOP
\`aunit food3 undefined	KPPPPVPP
\`aunit measure false	NPPPPTNP
\`aunit unknown1 false	VPPPPJPP
\`aunit unknown1 undefined	SPPPPLQP
\`aunit unknown3 undefined	LPPPPXMP
aabsent  chatter	XPPPIPPP
aabsent  detail	OQKURPPP
aabsent  food()	ONQMVPPP
aabsent  food-)	KMOO\\POP
aabsent  food3	MOOOUPPP
aabsent  unknown3	NQNOTPPP
aabsent and food()	OIN]MPPP
aabsent and food(-	PNNVNPPP
aafter  #01	OPPPPUMP
aafter  #02	ROPPPTLP
aafter  #03	SOPPPQMP
aafter  #unit	NNOPPYOO
aafter  #w0	NONPPWQN
aafter  chatter	[KQOLOOO
aafter  detail	MKYRNPPP
aafter  detail(-	OZKOMOPP
aafter  energy	PPPPPPTM
aafter  food()	WXLOHOOO
aafter  food(-	O\\MOKOOO
aafter  food1	VLSPKPPP
aafter  food2	TKVPLPPP
aafter  food3	XPMPLPPP
aafter  measure	LQQPMI\`M
aafter  measure()	NQOPNL\\K
aafter  unknown1	XLNPOPPP
aafter  unknown3	ZMNPMOOP
aafter and food()	OYNOLPPP
aafter and food(-	PXLONPOO
aafter colon #exact	OPPPPMVO
aafter colon food(-	PSNPPPPP
aafter comma #exact	OOPPPMVO
aafter comma chatter(-	OUOOOOOO
aafter comma detail	UQNPLPPP
aafter comma detail(-	OWMOOOOO
aafter comma food()	NWOOOPPP
aafter comma food(-	PRROOPPP
aafter comma unknown1	VNPPLPPP
aafter comma unknown2	TOOPPPPP
aafter line detail(-	PTOPOPPP
aafter line food()	OXMOOOOO
aafter line food(-	PVMOOPOP
aafter stop detail(-	PTNPOPPP
aafter stop food()	PUMPOPPP
aafter stop food(-	PUNPOPPP
aafter with chatter	MQTPOPPP
aafter with detail	OVLPOPPP
aafter with detail()	OKXPNPPP
aafter with food()	NUQOMPPP
aafter with food3	UQKPOPPP
aafter with measure	WOOPONOO
aafter with unknown3	SUKOOPPP
abefore  #03	KVPPPOPP
abefore  #04	JYPPOOPP
abefore  #05	GYPPORPP
abefore  #unit	PVPPPJPP
abefore  #w3	OWPPPLPP
abefore  a	UPPPPKPP
abefore  chatter	PUPOMOPO
abefore  chatter()	LSWONOOO
abefore  chatter(-	N\\QNKNON
abefore  detail	VVONKNOO
abefore  detail()	YQOOLNOO
abefore  detail(-	M\\TNKNNN
abefore  food()	L\`XMGMMM
abefore  food(-	M\`SNIMNN
abefore  food1	PVOONOOO
abefore  food2	TWNOLNOO
abefore  food3	L\\POLOOO
abefore  measure	NRPONVNO
abefore  measure()	OMPOOZMO
abefore  measure(-	MWQONOOO
abefore  milk()	MYOONOPO
abefore  seller	GYSPOOOO
abefore  seller(-	NTROOOOO
abefore  unknown2	VTMONOOO
abefore  unknown3	M[OONOOO
abefore colon #03	LMPPPWPP
abefore with food()	OHYPPPPP
aname  #0.002	UOOPNPOP
aname  #01	NPPOOOUO
aname  #01size	OPPPMOUP
aname  #02	POPOPMUP
aname  #02size	OPPPNNWP
aname  #03	POPOPKWO
aname  #exact	POOOOLYP
aname  #unit	POQOMNXN
aname  #w0	OOQONOSR
aname  #w1	LPRPPOSQ
aname  #w3	QOOOSMQP
aname  #x1	OOOPNPVP
aname  #x2	OOOONOWO
aname  #x3	OOPPNPVP
aname  a	OPPPWNMP
aname  asize	PPPPNLWP
aname  aunit	NPPPLRUP
aname  chatter	LOQOXONO
aname  chatter(-	QNOOUOOO
aname  chatter--	MNROXONO
aname  detail	QMQOVONO
aname  detail()	KOROWOOO
aname  detail(-	PMMOZOOO
aname  detail--	NNPO[ONO
aname  energy	NOPOPOUO
aname  food()	MOJMcONN
aname  food(-	OLLO\\OOO
aname  food-)	JQNMcMLM
aname  food--	MPQNZNMN
aname  food1	MNOOZONO
aname  food2	KOON]ONO
aname  food3	NQMOZONO
aname  measure	LNQOXPON
aname  measure()	RONOXMMN
aname  measure(-	ONNOXPNO
aname  measure-)	PONPVOOP
aname  measure--	ONNOYONO
aname  milk(-	PLNPYPOP
aname  milk-)	OMOOWOOO
aname  unknown2	RONOUONO
aname  unknown3	OONPXONO
aname and #02	JOPPNXQO
aname and #04	NOPPNVPP
aname and #unit	OOOONXNO
aname and #w0	OOPPNTNS
aname and #w2	MNOONUSO
aname and a	QOPPMSPP
aname and aunit	VNOONTNO
aname and chatter	VSNONOOO
aname and detail	NVIOVOPO
aname and detail()	OTOOROOO
aname and detail(-	OUHPUOPP
aname and food()	N\\DOWOOO
aname and food(-	PXFOUOOO
aname and food-)	LRMO[NNO
aname and food--	OMOOXOOO
aname and food1	LRNOVOPO
aname and food2	MQJOZOOO
aname and food3	LMMO\\OPP
aname and measure	QSOPMSNO
aname and unknown2	WPOPLPPP
aname and unknown3	RSMPQOPP
aname colon #01	KPOPTOTP
aname colon #02	OPOPONVP
aname colon #04	NPOPVNPP
aname colon #05	KPOPWPPO
aname colon chatter	TORPLPPP
aname colon chatter(-	PLVPNPPP
aname colon detail(-	PLYPMPPP
aname colon food()	QIWOSOOO
aname colon food(-	PHUPTPPP
aname colon food3	ONSOSPOO
aname colon measure	WPPPMNOP
aname colon measure(-	PLVPOPPP
aname colon seller	LOOPVPPP
aname colon unknown3	PMWPNPPP
aname comma #exact	NOOOOXRK
aname comma #unit	TNQOOOQO
aname comma #w2	MNOONTUO
aname comma a	WPPPMJSP
aname comma chatter	RMTOROOO
aname comma chatter(-	NYOONOOO
aname comma detail	NMTNWOOO
aname comma detail()	PNPOVOOO
aname comma detail(-	QVMOOOOO
aname comma energy	PPPPOPUM
aname comma food()	QXJOQOOO
aname comma food(-	O^JOMOOO
aname comma food2	PMROTOOO
aname comma measure	QMQOVOON
aname comma measure(-	OVOPMPOP
aname comma seller(-	OVOONPOP
aname comma unknown1	LOPOWPOO
aname comma unknown2	OOZOLOOO
aname comma unknown3	QXNOLOOO
aname line #02	WPPPPMNP
aname line #exact	POPPPWKO
aname line #unit	TOPPPSLO
aname line chatter(-	OWOONOOO
aname line detail(-	O]JOMOOO
aname line food()	P\\JOLOPP
aname line food(-	OcGOKOOO
aname line seller(-	OSOPOPPP
aname line unknown3	QUNONOOO
aname stop #01	NPPPUNOP
aname stop chatter	\\MNOMOOO
aname stop detail	RNKPVPPP
aname stop detail(-	OTPOOOOO
aname stop food(-	OXNOMOOO
aname stop seller(-	OUOPOPOP
aname stop unknown2	WONPNPOP
aname stop unknown3	MYNONPPP
aname with #01	OOOPOWMP
aname with #02	OOOPOXLP
aname with #exact	OOOPP[IO
aname with #unit	QNOOOYKO
aname with #w0	ORNOOVNO
aname with #w1	QPOPOSOP
aname with aunit	RNOOPUNO
aname with chatter	ULROROOO
aname with detail	OROOTOOO
aname with detail(-	OSSOPOOO
aname with food()	RQQNTNNN
aname with food-)	MPROWNOO
aname with food2	SOQOROOO
aname with measure	VNROLRMO
aname with unknown3	WNSOMOOO
apart  #02	MPOPYMOP
apart  #03	MPOPVOOP
apart  #w0	TPPPSJOP
apart  #w1	]POPNLLO
apart  chatter	KOLO]POO
apart  chatter()	VMOPOPPP
apart  chatter(-	OLWOOPPP
apart  detail	SJPPVOOO
apart  detail()	NNQPTPPP
apart  detail(-	PCYPUPPP
apart  energy	PPPPOPLV
apart  food()	ODTM_OOO
apart  food(-	OD\\OTPOO
apart  food-)	LNON^NNN
apart  food--	OOMOWOOO
apart  food2	MLMO_OOO
apart  food3	KLUOXOOO
apart  measure	LOOO[LOQ
apart  measure(-	PNVPNPPP
apart  unknown1	SOMOSOOO
apart  unknown2	KOOOZPOO
apart  unknown3	JKVOXOOO
apart and #unit	OPOPPWMN
apart and a	XPOPPJPP
apart and chatter	QNTONPOO
apart and chatter(-	ONVPOPPP
apart and detail	PKVOQPOO
apart and detail()	NNUPQPPP
apart and detail(-	OMYONOOO
apart and food()	LEgNMOOO
apart and food(-	OEbOMPOO
apart and food-)	NNVPNPPP
apart and food1	PMVPOPPP
apart and food2	MLbOHPOO
apart and food3	KMaOJPOO
apart and measure	OPWPONPP
apart and unknown2	KPQPUPPP
apart and unknown3	JJ\`PNPPP
apart comma #03	YOOPPKOO
apart comma #exact	OPOPPQKW
apart comma #w0	OPPPPQLU
apart comma chatter	VOQOLOOO
apart comma chatter(-	PJXPOPPP
apart comma detail	OP\\QFOOO
apart comma detail()	MPXPMPPP
apart comma detail(-	PMVPOPPP
apart comma food()	MJdOJOOO
apart comma food(-	PG\\POPPP
apart comma food2	MNZOLPPP
apart comma food3	NP[OIPOO
apart comma measure	OOPOKQSS
apart comma measure(-	PKUPPPPP
apart comma unknown1	[PNPIPPP
apart comma unknown3	NH\\POPPP
apart line detail(-	PMTPOPPP
apart line food()	OJZPOPPP
apart line food(-	PIXPPPPP
apart stop chatter	OOUPOPPP
apart stop food()	PWLPNPPP
apart stop measure	OORPONNU
apart stop unknown2	LOXPNPPP
apart with chatter	UOPPMPPP
apart with detail	MN[OLPPP
apart with detail()	ONUPOPPP
apart with food()	PQYOHOOO
apart with food3	QMWPNPPP
apart with measure	MOVPOQOO
apart with unknown3	UKROOPPP
atalk  #01	UPPOPLOQ
atalk  #02	UOPOOONQ
atalk  #03	UNOOOOQQ
atalk  #04	TNQOONRO
atalk  #05	UMOOONNT
atalk  #exact	POOOPVKQ
atalk  #w1size	NOPPPUOP
atalk  #w3	TMNOOTQO
atalk  #w5	[MOOOMNO
atalk  chatter	cONUANNN
atalk  chatter()	XLOPPOPP
atalk  chatter--	UNPPMPPP
atalk  detail	ZSPRFNOO
atalk  detail()	WPOOMOOO
atalk  detail(-	MVTSJOOO
atalk  food()	VTVW?NNN
atalk  food(-	QWQSHNOO
atalk  food-)	bPPR?OOP
atalk  food--	XNPPJPPP
atalk  food1	_NOPINNN
atalk  food2	^ONSFONO
atalk  food3	WQTQGONO
atalk  measure	ZPMOISQN
atalk  measure-)	KOPPPWPP
atalk  seller	XNOOOOOO
atalk  unknown1	]LRNLNNN
atalk  unknown2	\`LPPJNNN
atalk  unknown3	ZMORLNNO
atalk and #02	WPPPPKOP
atalk and #w0	UPPPPMOP
atalk and #w1	KPPPPVPP
atalk and a	MPPPPSPP
atalk and chatter	VOOOOOOO
atalk and detail	XMPOMPPP
atalk and detail()	UNNPOPPP
atalk and food()	^KKONPOP
atalk and food-)	[LOPKPPP
atalk and food2	ZLMPMPPP
atalk and food3	[LMPMPPP
atalk and unknown3	ZLLPOPPP
atalk colon #00	VNOOOOOO
atalk colon #01	XPPPOMMP
atalk colon #03	XOPPOKOP
atalk colon #04	XOOONONO
atalk colon #05	VOPPOOON
atalk colon a	MPPPPTPP
atalk colon energy	MOPPOPNW
atalk colon food()	MVPOOOPO
atalk colon food(-	PUNOOPPP
atalk comma #01	LOPPPRUP
atalk comma #02	OOPPPMVP
atalk comma #exact	TPPPPGUQ
atalk comma #unit	NOPPPPWL
atalk comma #w0	LOOPOQTQ
atalk comma #w1	NOPPPTPP
atalk comma a	LOPPOWOO
atalk comma aunit	KOPPPUSO
atalk comma chatter	\`MKONNOO
atalk comma detail	ZOKQLOPP
atalk comma detail()	TMPPPPPP
atalk comma food()	WNRONOOO
atalk comma food1	VNOPOOOP
atalk comma food2	ZLMPOOPP
atalk comma food3	UNNPOPPP
atalk comma unknown1	ZNOOLOOO
atalk comma unknown2	[NKOOOOO
atalk comma unknown3	\\GNPPPOP
atalk line food()	OUMPPPPP
atalk stop #03	LPPPOSRP
atalk stop a	IOPPPZPP
atalk stop aunit	NOPPPUOP
atalk stop chatter	XMOOOOOO
atalk stop detail	RPROOOOP
atalk stop detail(-	QNSPOOPP
atalk stop food()	PSQOOOOP
atalk stop food2	WMOPNPPP
atalk stop food3	WQLOOOOO
atalk stop unknown2	YMNOOOOO
atalk stop unknown3	VMOPPPPP
atalk with #unit	UOOOOUMN
atalk with #w0	VPNPORMO
atalk with #w2	LPOPPSSP
atalk with asize	VPPPPMOP
atalk with aunit	VOOOOQNO
atalk with chatter	\\NMOMOOO
atalk with detail	QLXONOOO
atalk with detail(-	PMXONOOO
atalk with food()	TM\\NIONO
atalk with food(-	NI^ONOOO
atalk with food1	[MNOMOOO
atalk with food2	SNVOLOOO
atalk with food3	QLXONOOO
atalk with measure	VOPPOLQO
atalk with unknown1	SROOOOOO
atalk with unknown2	UNSONOOO
atalk with unknown3	TLVONOOO
aundefined  #0/000	TNPPPOPP
aundefined  #exact	PNPPPSOP
aundefined  detail	PTOPOOPP
aundefined  food()	RUNOONOO
aundefined  food3	PUOPONPP
aundefined  seller	QUPPOMPO
aundefined with a	UPPPPLPP
awhole  #exact	UPPPPKPP
awhole  chatter	YMOOMPPP
awhole  detail	WPJPPPPP
awhole  food()	TMPPOPPP
awhole  food1	VOPPLPPP
awhole  food2	WMOPMPPP
awhole  food3	XLOPNPPP
awhole  measure	NPPPNPI]
awhole  measure()	OPPPNOKY
awhole  unknown3	WIPPPPPP
awhole comma #exact	SPPPPNPP
awhole with unknown3	UNOPPPPP
babsent added	VPPPKPPP
babsent extra	WNONNPPP
babsent iced	NQJXOPPP
babsent no	VPOPLPPP
babsent small	OPPPPNUM
babsent sour	PLNXNPPP
babsent 粉	NOPPTPPP
babsent 빼고	UOPPMPPP
bafter #01	NOPPPXMP
bafter #02	VOOOORLO
bafter #03	TOPPPQMP
bafter #exactg	OOPPPOVN
bafter #unititem	NOPPPUOO
bafter #unitteaspoon	PPPPPMUO
bafter #w2	QOPPPLUP
bafter air	LRSPOPPP
bafter bakery	UOMPPPPP
bafter basil	PMTPPPPP
bafter biscuit	XKNPOPPP
bafter black	PLUPPPPP
bafter boiled	KNWPPPPP
bafter bone	LNVPPPPP
bafter bowl	OOOPNL]K
bafter braised	NUMPPPPP
bafter butter	PMTPPPPP
bafter chicken	PUNPNPPP
bafter cob	UNPPMPPP
bafter cold	SRLPPPPP
bafter cooked	KMZPOPPP
bafter cooky	SKTPOPPP
bafter cream	PLUPOPPP
bafter cup	PPOPNNUO
bafter donne	UMOPOPPP
bafter dry	OKXPOPPP
bafter egg	OWMPOPPP
bafter energy	OPPPPPYI
bafter glass	NOPPPOUP
bafter granola	OVKPPPPP
bafter grape	TKRPPPPP
bafter hl	NTOPPPPP
bafter hot	NTOPPPPP
bafter jar	NOOPPPTP
bafter ketchup	PUMPOPPP
bafter maple	PIXPPPPP
bafter multigrain	OOVPMPPP
bafter mustard	OUMPPPPP
bafter no	XNOPKPPP
bafter nos	WLOPNPPP
bafter pickled	PSMPPPPP
bafter plate	NPPPONYL
bafter podded	NNTPPPPP
bafter pork	PMTPPPPP
bafter raw	OLWPOPPP
bafter restaurant	UMNPPPPP
bafter roasted	PTLPPPPP
bafter roll	WLOPNPPP
bafter romaine	SNPPPPPP
bafter sauteed	OULPPPPP
bafter shell	MPTPPPPP
bafter shredded	PULPPPPP
bafter skinless	PPJVPPPP
bafter soup	SJSPOPPP
bafter sprinkle	OTPPPPOP
bafter strawberry	PULPPPPP
bafter vrat	KUPPPPPP
bafter water	PKVPPPPP
bafter whipped	LTRPOPPP
bafter whole	SPTPPPJP
bafter wholemeal	PTMPPPPP
bafter wild	PTLPPPPP
bafter wing	ULPPOPPP
bafter wrap	UNPPNPPP
bafter yogurt	PULPPPPP
bbefore #03	HUPPPTPP
bbefore #04	JYPPOOPP
bbefore #05	GYPPORPP
bbefore #w3	NXPPPLPP
bbefore a	UPPPPKPP
bbefore apple	ONTPPPPP
bbefore arborio	PMSPPPPP
bbefore bacon	OVLPPPPP
bbefore bag	PMPPPTPP
bbefore bagel	OVMPOPPP
bbefore baked	E]OPPPPP
bbefore banana	NLXPOPPP
bbefore bar	PUPPPLPP
bbefore bara	OMUPOPPP
bbefore batata	PMTPPPPP
bbefore beef	PNSPPPPP
bbefore black	LUQPOPPP
bbefore blue	LUOPPPPP
bbefore boiled	MSQPPPPP
bbefore bone	KUPPPPPP
bbefore bottle	OMPPPUPP
bbefore bowl	OMPPOXNO
bbefore box	OMPPPUPP
bbefore braised	MUOPPPPP
bbefore breakfast	JVPPPPPP
bbefore brewed	LTPPPPPP
bbefore bright	VMOPOPPP
bbefore broccoli	PKVPPPPP
bbefore brown	NVNPOPPP
bbefore bun	PNSPOPPP
bbefore buttermilk	LUPPPPPP
bbefore buttery	VKPPPPPP
bbefore cabbage	PTMPPPPP
bbefore can	OMPPPVOP
bbefore carrot	OLVPPPPP
bbefore cereal	VLNPPPPP
bbefore charred	VKPPPPPP
bbefore cheese	OSPPOPPP
bbefore chewy	WJOPPPPP
bbefore chia	PLUPPPPP
bbefore chicken	OTOPOPPP
bbefore chilled	VJPPPPPP
bbefore chunky	TLPPPPPP
bbefore ciabatta	PTLPPPPP
bbefore cinnamon	SNNPPPPP
bbefore classic	ULPPPPPP
bbefore clementine	LUOPPPPP
bbefore cloud	VKPPPPPP
bbefore cold	VJQPPPPP
bbefore cooked	HZPPOPPP
bbefore cooky	KYMPOPPP
bbefore cool	VLOPPPPP
bbefore country	NTOPPPPP
bbefore crackling	UKPPPPPP
bbefore creamy	WKPPOPPP
bbefore crisp	WMOPOPPP
bbefore crispy	UMNPPPPP
bbefore crouton	PKUPPPPP
bbefore cup	OLPPOWOP
bbefore custard	WMMPPPPP
bbefore cut	LTPPPPPP
bbefore date	MVNPPPPP
bbefore deep	XIPPPPPP
bbefore dense	VKOPPPPP
bbefore devil	LTPPPPPP
bbefore diet	OULPPPPP
bbefore dream	UKPPPPPP
bbefore dry	NUNPPPPP
bbefore egg	OMVPOPPP
bbefore english	NUNPPPPP
bbefore espresso	OLUPPPPP
bbefore fiber	KUPPPPPP
bbefore fishball	PNRPPPPP
bbefore fishcake	PVJPPPPP
bbefore flaky	WIPPPPPP
bbefore flour	PKUPPPPP
bbefore fluffy	WJPPPPPP
bbefore fortune	MTOPPPPP
bbefore fragrant	TLPPPPPP
bbefore french	NVNPOPPP
bbefore fresh	MSQPPPPP
bbefore fried	OUOPOPPP
bbefore from	SMPPPPPP
bbefore frothy	WJPPPPPP
bbefore frozen	LNXPOPPP
bbefore full	VJPPPPPP
bbefore garlicky	TLPPPPPP
bbefore glass	PQOPPRPP
bbefore go	TLPPPPPP
bbefore golden	YHPPPPPP
bbefore grandma	HXPPPPPP
bbefore gravy	PUKPPPPP
bbefore green	LWOPOOPP
bbefore grilled	KTRPPPPP
bbefore gs	VKPPOPPP
bbefore hearty	WJPPPPPP
bbefore her	UKPPPPPP
bbefore herb	SMPPPPPP
bbefore his	VKPPPPPP
bbefore homemade	GYPPPPPP
bbefore iced	NUNPPPPP
bbefore inch	VKPPOPPP
bbefore instant	LUPPOPPP
bbefore isolate	ONSPPPPP
bbefore juicy	WJOPPPPP
bbefore jumbo	PRTPPJPP
bbefore large	PVPPPJPP
bbefore lb	PVPPPKPP
bbefore leftover	ULOPPPPP
bbefore lemon	RJTPPPPP
bbefore long	NSPPPPPP
bbefore luscious	TLPPPPPP
bbefore microwave	JWPPPPPP
bbefore mini	PTOPPNPP
bbefore minute	KUPPPPPP
bbefore mixed	MRQPPPPP
bbefore mochi	PJVPPPPP
bbefore more	XKOPOPPP
bbefore mugful	ULPPPPPP
bbefore mustard	PNRPPPPP
bbefore my	UKPPPPPP
bbefore nana	LTPPPPPP
bbefore nature	LTPPPPPP
bbefore nest	XJOPOPPP
bbefore nip	UKPPPPPP
bbefore nonfat	NVOPNPPP
bbefore nutmeg	RNPPPPPP
bbefore nutty	VKPPPPPP
bbefore oat	OPTPNPPP
bbefore paneer	PHXPPPPP
bbefore papad	PLTPPPPP
bbefore paper	ULPPPPPP
bbefore part	MTPPPPPP
bbefore peach	NXJPPPPP
bbefore peanut	PTNPPPPP
bbefore pepper	XLLPPPPP
bbefore perfectly	TMPPOPPP
bbefore pickle	PVLPPPPP
bbefore pillowy	XJOPPPPP
bbefore piping	TMPPPPPP
bbefore plain	JTSPPPPP
bbefore pod	XIPPOPPP
bbefore poppy	MSPPPPPP
bbefore ramekin	TLPPPPPP
bbefore rasher	VKPPPPPP
bbefore raw	NUMPPPPP
bbefore ready	MSPPPPPP
bbefore red	KUQPPPPP
bbefore regular	PWOPPKPP
bbefore rice	POTONPPP
bbefore ripe	XMLPPPPP
bbefore roasted	NWNPOPPP
bbefore roll	VHRPOPPP
bbefore salted	MVNPOPPP
bbefore schmear	UKPPPPPP
bbefore second	VLOPNPPP
bbefore seed	TLPPPPPP
bbefore serving	OMPPPVPP
bbefore sesame	OMTPPPPP
bbefore shatteringly	TMPPOPPP
bbefore silky	WIPPPPPP
bbefore sizzling	VJPPPPPP
bbefore slice	PMPPPTPP
bbefore sliced	MVNPPPPP
bbefore small	PUPPPLPP
bbefore smoky	XIPPPPPP
bbefore sour	NXKPOPPP
bbefore spray	TLPPPPPP
bbefore steamed	LUOPPPPP
bbefore steaming	VJPPPPPP
bbefore sticky	XIPPPPPP
bbefore stroopwafel	MTPPPPPP
bbefore sugar	NTOPPPPP
bbefore sun	TMPPPPPP
bbefore syrup	TNOPPPPP
bbefore t	XHPPPPPP
bbefore tangy	WKOPPPPP
bbefore tart	TMPPOPPP
bbefore taste	WIPPPPPP
bbefore tender	XLMPOPPP
bbefore thin	SUNPNLPP
bbefore ting	LUOPPPPP
bbefore toasted	IVQPPPPP
bbefore toasty	ULPPPPPP
bbefore tofu	OJVPPPPP
bbefore tomato	VMNPOPPP
bbefore topping	KSTOOPPP
bbefore tortilla	OJWPPPPP
bbefore unsweetened	NOSPPPPP
bbefore vinaigrette	PMSPPPPP
bbefore wafer	MYLPOPPP
bbefore walnut	MVNPPPPP
bbefore warm	YIOPPPPP
bbefore white	NPWOMOPP
bbefore whole	PVPPPLPP
bbefore wholemeal	NOVPOOPP
bbefore wholesome	VKPPPPPP
bbefore wonton	PLTPPPPP
bbefore yogurt	PNRPPPPP
bbefore youtiao	PUKPPPPP
bname #0.002	VOOPNPOP
bname #01	MOOOPRUO
bname #01size	OPOPMQTP
bname #02	OOOONQVO
bname #02size	OPPPNOUP
bname #03	ONOOPRTO
bname #05	MONOURSN
bname #exactg	NNNOORUP
bname #exactml	NOPPNVRN
bname #unitkatori	PPPPPMTP
bname #unitpump	POWPOOLP
bname #unitshot	PPVPPSIP
bname #w0a	OOOPNQVN
bname #w0half	OPQOPTTI
bname #w0shared	OOOPMMI_
bname #w0split	PPSPOLJY
bname #w1	MPQOPQRP
bname #w1size	OOOPMUQP
bname #w2a	OOOPNVQO
bname #x1	OOOPNPVP
bname #x2	OOOONOWO
bname #x3	OOPPNPVP
bname 1%	OPMPUPPP
bname 2%	NSJPVPPP
bname a	QOOOSQPO
bname abalone	PHRPWPPP
bname about	TPOPNPPP
bname added	LONNZPPP
bname aexactoz	OPPPOTPP
bname after	YOOPJPPP
bname aioli	PUMPNPPP
bname air	LWPPNPPP
bname ajitama	PLTPPPPP
bname aka	YONPKPPP
bname all	JOUPRPPP
bname almond	ONQPSOPP
bname amul	MTPPOPPP
bname anchovy	PUKPPPPP
bname andouille	OMUPPPPP
bname anko	POUPMPPP
bname anna	UPNPMPPP
bname apple	SOLPTPPP
bname applesauce	PVLPNPPP
bname arroz	PTPPMPPP
bname asam	NONPTPPP
bname asize	ONOOMVSO
bname asparagus	PTPPLPPP
bname at	TPTPIPPP
bname ate	UPPPLPPP
bname atta	NMVPOPPP
bname aunithandful	NPPPOPTP
bname aunitscoop	MPPPOUOP
bname aunitside	UPPPPKPP
bname aunitspoon	WOPPPLOP
bname aussy	VPLPNPPP
bname avocado	QQIPUPPP
bname baby	MVKPSPPP
bname babybel	PSOPNPPP
bname bacon	QNKPWPPP
bname bagel	PJOPXPPP
bname bagged	LWPPNPPP
bname baguette	PJMPYPPP
bname bak	OMOPVPPP
bname bake	LOOOWPPP
bname bakery	NPMPTPPP
bname bakewell	POUPLPPP
bname ball	OOOPWONP
bname bamboo	PUJPPPPP
bname banana	QVJPPPPP
bname bangkit	MOOPTPPP
bname bar	LPOP\\PJP
bname barista	KPVPPPPP
bname base	WPKPNPPP
bname based	NOPPTPPP
bname battered	NMUPQPPP
bname bc	TPPPLPPP
bname bean	NULPROOP
bname bed	VOOPNOOP
bname beef	OKQPUPPP
bname before	VPPPKPPP
bname bernaise	OVNPLPPP
bname berry	OXMPLPPP
bname bhaat	PUNPMPPP
bname bhaji	PNNPTPPP
bname biscuit	NPNPTPPP
bname bit	TOOPORNP
bname bite	OOOPVPMP
bname bitter	OKQPVPPP
bname blanched	OPUPLPPP
bname blanket	NNNPWPPP
bname bluberry	OVNPMPPP
bname blueberry	ORSPLPPP
bname boil	LPPPTPPP
bname boiled	RVPPIPPP
bname boiling	LOVPPPPP
bname bok	PWKPMPPP
bname bone	LPTPPPPP
bname boston	ONTPOPPP
bname bottled	OPKPWPPP
bname bowl	NMMO\`LNO
bname box	PPOPZOIP
bname bramley	NOTPPPPP
bname breakfast	LMOPYPPP
bname breeze	LPPPTPPP
bname brewed	UOLPPPPP
bname brickfield	UPPPLPPP
bname brine	MPXPMPPP
bname brioch	PJPPWPPP
bname brisket	PNWPKPPP
bname broccoli	PTOPNPPP
bname broken	MSSPNPPP
bname browny	PJRPTPPP
bname bry	YKMPPPPP
bname buffet	MPPPTPPP
bname built	UPOPLPPP
bname bulgur	PSRPKPPP
bname burger	OPMPUPPP
bname burgerking	LOOPVPPP
bname butter	OTKNUOPP
bname buttered	MVQPLPPP
bname buttermilk	OSQPMPPP
bname cab	SNPPPPPP
bname cacik	NVOPNPPP
bname cake	PLLPYPPP
bname calcium	NOMPVPPP
bname came	TPPPMPPP
bname caramel	NLUPQPPP
bname carnita	PMVPMPPP
bname carrot	OUKPRPPP
bname casserole	PKNPXPPP
bname century	POLPUPPP
bname cheese	ONMOYOPP
bname cherry	RRNPOPPP
bname chewy	MPUPOPPP
bname chia	PVPPJPPP
bname chicken	OKUOTOOO
bname chickpea	PLPPUPPP
bname chinatown	TOPPMPPP
bname chinese	QSKPRPPP
bname chipotle	JORPVOOP
bname chocolate	OLTPRPPP
bname choi	NUNPOPPP
bname chunk	UPOPQNNP
bname cilantro	PLQPSPPP
bname citrus	OPLPVPPP
bname clementine	UPNPMPPP
bname clotted	PVOPKPPP
bname club	JPPPVPPP
bname coated	SOKPTPPP
bname cob	NLNPZOPP
bname coleslaw	PULPOPPP
bname combo	JOOPXPPP
bname cone	NOOPUPPP
bname congee	PLMPXPPP
bname consomme	OXLPNPPP
bname cook	MPNPUPPP
bname cooking	PNMPWOPP
bname cooky	NSKPUPPP
bname cool	SSMPNPPP
bname corner	VPOPNMOP
bname cottage	PVLPOPPP
bname courgetti	PULPOPPP
bname cracked	UPPPKPPP
bname creaming	LOVPOPPP
bname creamy	MNPPUPPP
bname creme	OONPTPPP
bname crinkle	NUNPPPPP
bname crisp	NTMPSOOP
bname crispy	PJNPXPPP
bname crumb	NOMPVPPP
bname crumbled	SOSPLPPP
bname cubed	PPTPLPPP
bname cumin	PJRPTPPP
bname cup	OOOPWMOO
bname curtido	LUOPPPPP
bname custard	NOXPKPPP
bname daikon	PLUPOPPP
bname dal	RWKPLPPP
bname darjeeling	LVOPOPPP
bname dark	QMMPVPPP
bname date	SPNPOPPP
bname decaf	ONNPWPOP
bname demi	PKSPRPPP
bname dessert	LPPPTPPP
bname didnt	VMPPNPPP
bname dinner	KQQPTPPP
bname dip	QMNPUPPP
bname dog	JPPPVPPP
bname dough	LTLPTPPP
bname dressed	USJPMPPP
bname dressing	TKQMRPPP
bname drink	DPOP]PPP
bname dripping	SPPPMPPP
bname drop	OPPPUONP
bname drumstick	PKQPUPPP
bname dry	NOWPMPPP
bname duck	PJSPSPPP
bname durian	PKOPWPPP
bname during	UPPPLPPP
bname dusted	UPNPMPPP
bname edamame	PWKPOPPP
bname edition	JPPPVPPP
bname eel	OPUPLPPP
bname egg	NONOXOOO
bname energy	KQPOQOXL
bname enrobed	XNOPKPPP
bname everything	KQPPTPPP
bname extra	VLNPQPPP
bname fairlife	PTOPNPPP
bname falafel	PJVPQPPP
bname fastfood	PPKPVPPP
bname fat	QNLOXPPP
bname ficelle	MOPPTPPP
bname fillet	NPUPTMNP
bname filling	LOOPWPPP
bname finely	MPUPNPPP
bname finger	NORPUPNO
bname firm	NNVPNPPP
bname first	TPPPMPPP
bname fishball	PVOPLPPP
bname fishcake	PLVPNPPP
bname flavored	KQLPYPPP
bname food	JPPPVPPP
bname for	XPOPKPPP
bname frappuccino	OKPPVPPP
bname free	NNNPVPPP
bname freshly	XPMPKPPP
bname frite	OWMPMPPP
bname frittata	PJPPVPPP
bname frm	WONPMPPP
bname from	TOPPNPPP
bname frozen	TPLPRPPP
bname fruit	OLKPYPPP
bname g	OQQPTOMP
bname gao	LPTPQPPP
bname garden	LSOPRPPP
bname garlic	OTTPJPPP
bname gelatin	PMOPTPPP
bname gelato	PRKPSPPP
bname georgia	TONPNPPP
bname geotjeori	MVOPNPPP
bname ghee	PZLPJPPP
bname giant	PTOPOOPP
bname gim	PUNPMPPP
bname ginger	SOOPPPPP
bname gingerale	PLUPOPPP
bname glass	OOPPPTOP
bname glazed	SMMPSPPP
bname glutenfree	OPLPUPPP
bname glutinous	PLTPPPPP
bname go	MMOPWPPP
bname goat	PLMPWPPP
bname gomen	NVPPMPPP
bname goreng	NNNPWPPP
bname graham	PKPPTPPP
bname green	OPPOUOOO
bname gremolata	MUNPPPPP
bname grilled	QPSPMPPP
bname guava	PMMPVPPP
bname gula	OLUPPPPP
bname had	TPOPMPPP
bname halfsugar	NNWPNPPP
bname halved	OPTPMPPP
bname ham	ONPOTPPP
bname handful	OPOPLURP
bname hangover	TPOPMPPP
bname hard	NPVPLPPP
bname harissa	PLTPPPPP
bname has	UPNPMPPP
bname hazelnut	PQTPLPPP
bname head	NPPPVONP
bname heaped	VPPPNPMP
bname high	LQOPUOPP
bname hijiki	PVOPLPPP
bname home	QSPPMPPP
bname homemade	UQJPRPPP
bname honey	NUJPTPPP
bname horseback	MPPPTPPP
bname hulled	OPUPLPPP
bname icecream	OWNPLPPP
bname iced	PMOPTPPP
bname icing	PJVORPPP
bname ie	VNOPMPPP
bname inc	UOOPMPPP
bname inch	KPPPUPPP
bname incl	WOOPLPPP
bname individual	LPOPUPPP
bname ingredient	WOLPOPPP
bname instant	QMMPUPPP
bname into	TPPPMPPP
bname italian	PONPTPPP
bname item	TPOPLTNP
bname its	WOOPMPPP
bname jacket	PHPPXPPP
bname jalebi	PTPPLPPP
bname jelly	RKLPYOPP
bname juice	NJSPVPPP
bname just	WPNPMPPP
bname kale	POVPKPPP
bname kanten	NMWPNPPP
bname kat	VNLPPPPP
bname kaya	PPTPLPPP
bname kenduri	VNOPMPPP
bname kettle	PTOPMPPP
bname key	NOUPNPPP
bname kimchi	PWLPMPPP
bname kinako	OWNPLPPP
bname king	MOOPUPPP
bname kingfish	PNTPNPPP
bname komatsuna	LUOPOPPP
bname koppepan	PMOPTPPP
bname kraut	NLVPPPPP
bname kuah	PVMPNPPP
bname l	TPPPMNSP
bname lamb	ONXPLPPP
bname large	NQRPLSPQ
bname lavosh	OVNPNPPP
bname layer	UNLPRPPP
bname layered	VOMPNPPP
bname leek	PISPUPPP
bname leftover	WOLPNPPP
bname leg	KOSPUPOP
bname lemonade	PMPPTPPP
bname lentil	PMPPTPPP
bname less	LPXPMPPP
bname lettuce	POLPUPPP
bname level	NPYPLPNP
bname light	MRNOVOOO
bname lime	ORKPTPPP
bname loaded	TPMPPPPP
bname loaf	NOOPTPPP
bname lobster	PKOPVPPP
bname lol	TPPPMPPP
bname lowsalt	OPJPWPPP
bname lowsugar	KNYPOPPP
bname lox	OWMPMPPP
bname m	SONPPPPP
bname mac	OWLPOPPP
bname mackerel	PNUPMPPP
bname made	VPNPMPPP
bname maize	OPUPLPPP
bname mandarin	PRQPMPPP
bname marble	OPLPUPPP
bname margarine	PMNPVPPP
bname marmalade	NWPPKPPP
bname marmite	PUOPLPPP
bname marshmallow	PQTPLPPP
bname masala	NJVPRPPP
bname mash	PVJPQPPP
bname mashed	QSRPKPPP
bname masoor	PMPPSPPP
bname mata	OUOPLPPP
bname matar	NOOPTPPP
bname matcha	PHXPPPPP
bname mate	KPPPUPPP
bname mcdonald	IPPPWPPP
bname meal	HOOPZPPP
bname meat	MMHO\`OOO
bname mei	WONPMPPP
bname microwaved	UPNPNPPP
bname milk	MTMOVOOO
bname milo	PUPPLPPP
bname minus	TPOPMPPP
bname minute	LOPPVPPP
bname mix	OMOPWPOP
bname mixed	NJSPVPPP
bname mountain	OOLPVPPP
bname muffin	SKNPUPPP
bname mulberry	UMOPOPPP
bname mushroom	PNOPTPPP
bname mutton	PMUPNPPP
bname nasi	PSOPNPPP
bname natto	PSOPNPPP
bname nduja	PKRPSPPP
bname near	TPOPMPPP
bname neat	LPWPMPPP
bname neep	PVNPMPPP
bname no	NNQOWOOO
bname nondairy	PPIPYPPP
bname noodle	QHSOVPPP
bname nut	OJMP[PPP
bname oat	ORNOVOOO
bname oatmeal	PKMPXPPP
bname octopus	OMVPNPPP
bname off	VOPPKPPP
bname oil	OPOPSPPP
bname onion	POOPTPPP
bname oop	TPPPLPPP
bname oreo	OLVPPPPP
bname original	NNNPUPPP
bname orzo	PKPPVPPP
bname other	KPOPVPPP
bname out	TPPPMPPP
bname overnight	PMOPTPPP
bname oyster	OURPKPPP
bname packet	OPPPMPVP
bname paisa	NOPPTPPP
bname pan	JORPVPPP
bname panino	LOPPUPPP
bname papad	PYOPHPPP
bname papaya	PSRPKPPP
bname pasta	QJOPVPPP
bname pastry	ONLPWPPP
bname patty	RNLPTPPP
bname pav	OKOPVPPP
bname peach	OLTPQPPP
bname peanut	OPUPMPPP
bname peda	PNWPKPPP
bname peel	JPTPRPPP
bname peeled	NPTPNPPP
bname perinaise	MUPPNPPP
bname pico	PTNPNPPP
bname pie	ONQPTPPP
bname piped	UPOPMPPP
bname pita	PPNPRPPP
bname pizza	OLOPUPPP
bname plain	UPPPLPPP
bname plant	ONLPXPPP
bname plantain	PUOPLPPP
bname plate	PPOP\\NIO
bname platter	MPMPVPPP
bname pms	ULPPOPPP
bname poached	NSTPLPPP
bname pod	GPPPZPPP
bname polenta	PTMPOPPP
bname pomegranate	PUNPMPPP
bname pork	OJVOTOOO
bname pot	ONPPWOLO
bname potato	OOPOTOOP
bname pouch	OPOPVPLP
bname pounded	TRMPMPPP
bname pre	NPMPUPPP
bname pressed	WONPLPPP
bname promite	PUOPMPPP
bname prosciutto	POVPLPPP
bname protein	JONPZPPP
bname provolone	PKSPRPPP
bname pudding	ROLPSPPP
bname puerto	OONPVPPP
bname pulled	RMSPNPPP
bname pure	UOPPMPPP
bname purple	PXMPLPPP
bname quartered	PPTPLPPP
bname quartersugar	NPWPLPPP
bname quince	PTOPMPPP
bname radish	PQSPLPPP
bname ragu	PJTPRPPP
bname ramen	OJOPYPPP
bname ranch	POMPUPPP
bname rasam	PRRPLPPP
bname raw	ONSPPPPP
bname red	ONPPUOOP
bname reduced	SPPPMPPP
bname reducedfat	OOLPVPPP
bname regular	NOVPJQSP
bname rendang	PTRPKPPP
bname restaurant	UPHPSPPP
bname rhubarb	NVOPNPPP
bname rice	OVNOOOOO
bname rigatoni	PKPPUPPP
bname ring	OPPPUNNP
bname rinsed	OPVPLPPP
bname risotto	PMOPTPPP
bname roll	KNQPVPPP
bname romaine	WOQPJPPP
bname rose	PMWPLPPP
bname roti	PUOPMPPP
bname rum	PMUPOPPP
bname s	VMPPNPPP
bname saffron	TOPPMPPP
bname sage	NSOPPPPP
bname salmon	PMRPRPPP
bname salted	OMOPVPPP
bname sandwich	RLNPVPPP
bname sauce	RQMNSPPP
bname sauerkraut	MVNPOPPP
bname sauteed	QTKPPPPP
bname sayur	PVOPLPPP
bname scallion	PONPTPPP
bname scooped	QNWPJPPP
bname scrambled	NOPPTPPP
bname seasoning	PMMPWPPP
bname seed	NMRPTPPP
bname served	SPOPMPPP
bname set	KONPXPPP
bname shoot	NPPPSPPP
bname shot	OPPPUNOP
bname shredded	OSSPLPPP
bname simmered	XOOPKPPP
bname simple	TPMPOPPP
bname sixinch	OPOPNNVP
bname skillet	OOMPUPPP
bname skin	IOUPTPPP
bname skinless	LOOUQPPP
bname skinon	PPIRVPPP
bname skipped	UOOPMPPP
bname sliced	SPUPIPPP
bname slit	NPSPPPPP
bname slow	WONPMPPP
bname small	PQPOKQUO
bname smashed	PTQPKPPP
bname smoothy	PKOPVPPP
bname soaked	ROVPJPPP
bname soda	PLUPPPPP
bname sofrito	OOUPOPPP
bname soft	QJVPOPPP
bname some	VMPPNPPP
bname somen	PKVPOPPP
bname soup	UIQQQPPP
bname sour	PPNPSPPP
bname sourdough	OSPPMPPP
bname spaghetti	PKQPTPPP
bname special	IOOPZPPP
bname splash	PPPPMWMP
bname sponge	OOVPMPPP
bname spread	JOPPYPPP
bname spring	OKSPSPPP
bname steeped	UPNPMPPP
bname stewed	OSLPSPPP
bname still	XPLPLPPP
bname stir	UPPPLPPP
bname store	VMOPQPOP
bname strawberry	ONVPNPPP
bname strip	UPOPRMNP
bname stuffed	VOKPQPPP
bname style	MPPPTPPP
bname sub	SMMPSPPP
bname sugar	ORNORPPP
bname sugarfree	KRRPRPPP
bname sundried	PISPUPPP
bname super	MUOPPPPP
bname supper	TPPPLPPP
bname sweet	NVOOQOOO
bname sweetened	ROLPUPPP
bname swiss	RLMPTPPP
bname t	RMNPSPPP
bname taco	OMMPXPPP
bname tagliatelle	PKPPUPPP
bname tajin	OSOPOPPP
bname tall	NPOPMQUP
bname tandoori	NNVPOPPP
bname tawa	MPPPSPPP
bname tempeh	PMTPOPPP
bname teriyaki	PLTPPPPP
bname that	YPMPKPPP
bname thick	UPMPSNOP
bname thickened	UPPPLPPP
bname thin	OOPPWNNP
bname tiny	VPOPLOQP
bname toasted	RLUPMPPP
bname toffee	PNVPMPPP
bname tofu	OMRPSPPP
bname tomato	PNMOWOPP
bname tonic	OKQPVPPP
bname toor	PLTPPPPP
bname top	JPOPXPPP
bname torn	MPYPKPPP
bname triangle	OOOPTPPP
bname trimmed	OPUPLPPP
bname tube	SOOPOPPP
bname turf	MPPPTPPP
bname turkey	PUNPNPPP
bname type	IPPPWPPP
bname udon	PKPPVPPP
bname ultimate	NPPPRPPP
bname ume	OMUPNPPP
bname uncooked	MPTPOPPP
bname up	LONPVPPP
bname usual	VONPMPPP
bname vanilla	KPSPSPPP
bname varan	PSPPMPPP
bname vegan	OOLPVPPP
bname vegetable	QMKPXPPP
bname vegetarian	QSKPQPPP
bname vermicelli	PKPPUPPP
bname vine	PPTPMPPP
bname vinegar	OMNPWPPP
bname waffle	OKOPXPPP
bname walnut	OKQPVPPP
bname was	VPPPKPPP
bname wasabi	PUPPKPPP
bname watermelon	PSTPJPPP
bname well	SPRPKPPP
bname wheat	MPOOVOOO
bname which	UPOPMPPP
bname while	UPOPMPPP
bname whipped	NTLOTOOO
bname whiskey	PMUPOPPP
bname white	MPLPXPPP
bname wild	OTMPQPPP
bname wiv	UOOPNPPP
bname wrap	QMMPVPPP
bname wu	OPUPMPPP
bname yoajung	TOPPMPPP
bname yogurt	ORKPVPPP
bname youtiao	PNVPLPPP
bname zero	OQLPUPPP
bname zi	VNNPNPPP
bname トール	TOOPNPPP
bname 公仔面	PMPPTPPP
bname 嘴边肉	PUNPNPPP
bname 天气好冷	TPPPMPPP
bname 奶	MOPPTPPP
bname 拌饭	PUPPKPPP
bname 斋啡	KVPPOPPP
bname 烩	MOOPUPPP
bname 烫青菜	PTNPNPPP
bname 皮	MOPPUPPP
bname 走	UNOPNPPP
bname 走葱	LOPWNPPP
bname 里	XNNPLPPP
bname 食べちゃった	UPPPLPPP
bname 食咗	UOPPLPPP
bpart #01	MPNOOVOR
bpart #02	MPMOWQMQ
bpart #04	YOQONNMO
bpart #05	ROTPOOON
bpart #exactg	RPOPOJTR
bpart #unitbowl	OPPPPPKW
bpart #unitcup	OOOPOTSL
bpart #unitladle	PPPPPOUN
bpart #unitpiece	OPPPPMKY
bpart #unitpot	RPPPPPLS
bpart #unitpump	POMPPVOP
bpart #w0half	ROOPRPLR
bpart #w0shared	OPOPPNPT
bpart #w1	]POPNLLO
bpart anchovy	PNVPMPPP
bpart apple	OLSPRPPP
bpart at	VPLPOPPP
bpart aunitbowl	OPPPPOTO
bpart avocado	PPSPNPPP
bpart bacon	PMWPNPPP
bpart baguette	PQTPKPPP
bpart baked	XPJPNPPP
bpart balsamic	PNWPLPPP
bpart bamboo	NNYPLPPP
bpart banana	PMTPOPPP
bpart barista	LPTPPPPP
bpart batter	TMLPRPPP
bpart bean	NNQPTPPP
bpart bechamel	POUPLPPP
bpart between	WPOPIPPP
bpart big	MPQPNOTR
bpart bit	MPNPWPOO
bpart black	PHYPOPPP
bpart blue	PPQPPPPP
bpart bok	PLTPPPPP
bpart bowl	PPOPWMNO
bpart braised	SOOPPPPP
bpart bread	OTIPTPPP
bpart broth	OMMPVPPP
bpart bun	PPPLUPPP
bpart burdock	OPTPMPPP
bpart butter	OPVPMPPP
bpart caramel	PRKPSPPP
bpart carrot	PNVPMPPP
bpart celery	PNVPMPPP
bpart cham	PSMPPPPP
bpart chee	PPMPSPPP
bpart cheese	OPRPOPPP
bpart chicken	PNMPVPPP
bpart chickpea	PTMPOPPP
bpart chili	OMTPQPPP
bpart chinese	OMVPOPPP
bpart chipotle	PKYONPOP
bpart chive	NNWPNPPP
bpart chutney	PNVPLPPP
bpart cm	MOOPUPPP
bpart coated	VPLPOPPP
bpart coconut	PNUPNPPP
bpart cooked	WPKPNPPP
bpart crab	POMPTPPP
bpart crazy	LOWPOPPP
bpart crispy	MNWPNPPP
bpart cucumber	PPQPPPPP
bpart curd	PQLPTPPP
bpart cured	UPNPNPPP
bpart cut	KPSPSPPP
bpart dashi	LOUPPPPP
bpart didnt	TPMPOPPP
bpart dill	PPUPKPPP
bpart drained	NPTPNPPP
bpart dressing	RPIPVPPP
bpart dried	NPVPMPPP
bpart energy	PPPPOPLV
bpart enoki	PNUPMPPP
bpart extra	SRLPOPPP
bpart fen	OPNPSPPP
bpart filling	XONPKPPP
bpart fishcake	PNVPMPPP
bpart flake	PPJPVPPP
bpart flavored	UPJPRPPP
bpart fried	TMPPPPPP
bpart fritter	OOMPUPPP
bpart ganach	MPPPSPPP
bpart garlic	PLSPQPPP
bpart ghee	PRSPLPPP
bpart gobo	OPTPNPPP
bpart goji	PPUPLPPP
bpart grass	POUPMPPP
bpart grated	MJ[POPPP
bpart gravy	QMNPTPPP
bpart green	OKWPPPPP
bpart ground	MOUPOPPP
bpart guacamole	PPVPKPPP
bpart honey	OOWPKPPP
bpart hot	LLZOOPPP
bpart ice	ONNPUPPP
bpart icecream	OPKPVPPP
bpart iced	NQXRGPPP
bpart inside	YOOPJPPP
bpart intestine	OPVPKPPP
bpart into	GPPPYPPP
bpart jackson	SONPPPPP
bpart juice	UPKPQPPP
bpart ketchup	PMRPQPPP
bpart kind	VPPPKPPP
bpart l	QPNPNPTO
bpart large	OPNPOOQT
bpart latte	PUJPQPPP
bpart leaf	NORPTOOO
bpart leftover	UPKPPPPP
bpart lettuce	POYPIPPP
bpart light	OOTPNPPP
bpart long	NNUPPPPP
bpart lowsugar	OPLPVPPP
bpart m	UNRPKPPP
bpart maple	PMTPPPPP
bpart masala	OQLPUPPP
bpart mayonnaise	PNPPSPPP
bpart meatball	PPNPSPPP
bpart merah	PPLPTPPP
bpart milk	NPOPTPPP
bpart mini	PPUPNOOP
bpart mint	POTPNPPP
bpart mix	LPOPVPPP
bpart mixed	XPLPMPPP
bpart new	QKUPPPPP
bpart no	^ONOHOOO
bpart nori	PNXPKPPP
bpart noryangjin	UPLPOPPP
bpart nt	UPNPNPPP
bpart nut	PPVPLPPP
bpart oil	OPLPUPPP
bpart old	KPRPTPPP
bpart olive	POVPLPPP
bpart onion	PNVPMPPP
bpart only	IOOPYPPP
bpart orange	PMOPUPPP
bpart papaya	PPMPTPPP
bpart parmesan	PNVPMPPP
bpart passionfruit	PPUPKPPP
bpart paste	NOLPWPPP
bpart patty	SPHPUPPP
bpart peach	POMPTPPP
bpart peanut	OOSPPPPP
bpart peel	LPRPRPPP
bpart pepper	OOQPQPPP
bpart pickle	PPTPMPPP
bpart pickled	NJZPNPPP
bpart pie	PPMPTPPP
bpart pineapple	PMXPLPPP
bpart pita	POWPJPPP
bpart pork	PQIPWPPP
bpart pot	OPNPNSSP
bpart powder	NPJPYPPP
bpart protein	ROMPSPPP
bpart pulp	LPPPTPPP
bpart purple	MNVPPPPP
bpart quinoa	PNWPLPPP
bpart ragu	PPLPTPPP
bpart raw	PPQPPPPP
bpart red	NMVPOPPP
bpart regular	OPUPPOLS
bpart remoulade	NOWPMPPP
bpart removed	LPPPTPPP
bpart ribbon	NPMPVPPP
bpart rice	PRNOSPPP
bpart rinsed	NPUPMPPP
bpart roasted	MMUPRPPP
bpart rock	OPTPLPPP
bpart roll	NPJPXPPP
bpart rolled	UONPOPPP
bpart rutabaga	OOUPMPPP
bpart rye	PNUPMPPP
bpart sage	OOWPLPPP
bpart salad	PIOPXPPP
bpart salsa	PNRPRPPP
bpart salt	OOMPUPPP
bpart salted	NMWPNPPP
bpart salty	OPLPUPPP
bpart sambal	PNTPNPPP
bpart sauce	RNKPWPPP
bpart sauerkraut	ONVPMPPP
bpart sausage	PONPSPPP
bpart scallion	PNSPOPPP
bpart seaweed	PMVPNPPP
bpart seed	OOKPWPPP
bpart sev	PNWPLPPP
bpart shell	LPOPUPPP
bpart shungiku	NOUPOPPP
bpart side	WPOPPLOO
bpart simmered	WPMPLPPP
bpart skin	MPNPVPPP
bpart skinless	PPLVOPPP
bpart skinon	PPUPKPPP
bpart slice	PPNPWMOO
bpart small	NONPPONX
bpart soaked	VOKPPPPP
bpart some	RPNPPPPP
bpart soup	ROHPWPPP
bpart spinach	PKZPLPPP
bpart spring	PMTPPPPP
bpart steamed	NLYPNPPP
bpart stew	PPLPTPPP
bpart stomach	RPSPLPPP
bpart strawberry	PLYPLPPP
bpart strip	OPNPVPNO
bpart stuffing	SPRPJPPP
bpart style	LPOPUPPP
bpart sugar	OMPNVPPP
bpart sweet	LL[OPOOO
bpart syrup	OPLPVPPP
bpart tartare	ONUPOPPP
bpart tau	PMTPPPPP
bpart temperature	MPPPSPPP
bpart thick	MP[PMNOO
bpart thin	NPXPMOOO
bpart tomato	OPUONPPP
bpart topped	WOKPPPPP
bpart toum	PNUPMPPP
bpart trimmed	NPOPTPPP
bpart tuna	PPNPRPPP
bpart tzatziki	PORPOPPP
bpart under	SPPPNPPP
bpart vegan	NOUPOPPP
bpart vegetable	POTPNPPP
bpart vermicelli	PPWPJPPP
bpart vibe	MPNPUPPP
bpart vinaigrette	PPLPTPPP
bpart washed	LPUPOPPP
bpart weight	TPPPLPPP
bpart whey	PRMPQPPP
bpart whipped	NOVONPPP
bpart white	NMUPQPPP
bpart whole	OMTPLRRP
bpart wild	OLVPPPPP
bpart wine	OPLPVPPP
bpart without	WPNPLPPP
bpart wonton	PQKPTPPP
bpart y	VPKPOPPP
bpart yogurt	PMWPMPPP
bpart 分	NOLPWPPP
bpart 味	OPLPVPPP
bpart 珍珠	PSMPPPPP
bpart 馅	UONPNPPP
bpart 상추	PPLPTPPP
btalk #000	UOPPOOPP
btalk #0000	UOOOOOOO
btalk #01	WOOONOOP
btalk #01size	NPPPPTOP
btalk #02	XNOOOMPP
btalk #03	YNOONMPP
btalk #04	\\MPOMMPO
btalk #05	XMOONNNT
btalk #exactg	NOOOPUNR
btalk #exactkg	VPPPPNMO
btalk #unitbasket	VPPPPMNO
btalk #unitglass	MOPPPWOO
btalk #unitscoop	OPPPPSNP
btalk #w0quarter	WPOPPMNP
btalk #w0shared	KPPPPXMQ
btalk #w0split	JPOPPVOS
btalk #w0three	SPOPPNVJ
btalk #w2	TMNNOVPN
btalk #w5	WMOOORNO
btalk added	KPPXMPPP
btalk americano	MSPPPPPP
btalk anchovy	NPNTPPPP
btalk aunitbit	TPPPPPMP
btalk aunitbite	LPPPPSRO
btalk aunitbowl	MOPPPTPQ
btalk aunitcup	LPPPPPTR
btalk aunitfootlong	NWPPPKPP
btalk aunitpinch	XPPPPHPP
btalk aunitside	TPPPPOMO
btalk aunitslice	JOPPPTTO
btalk aunitstick	VPPPPLOO
btalk bacon	QSKSOPPP
btalk banana	WQKOOPPP
btalk bar	XOOPMNOP
btalk bean	VLQOOPPP
btalk belgian	KRTPPPPP
btalk big	VJOPPNTP
btalk birthday	VJPPPPPP
btalk biryani	UKPPPPPP
btalk blue	PPLTPPPP
btalk bowl	RNOOLURO
btalk box	UOOPMQOP
btalk bread	TKSQMPPP
btalk breadcrumb	OMTPPPPP
btalk brussel	ULOPPPPP
btalk bun	KPNZLPPP
btalk burrito	WIPPPPPP
btalk butter	UOMTMPPP
btalk cabbage	TFVPPPPP
btalk cake	UOOOOPPP
btalk caramel	UKQPPPPP
btalk chai	LXMPPPPP
btalk chapati	NRPPPPPP
btalk cheese	RNQUJPPP
btalk cherry	VPLOPPPP
btalk chicken	OTTOKPPP
btalk chili	SNORNPPP
btalk chinese	UPKPPPPP
btalk cilantro	LRMUPPPP
btalk cocoa	RMQPPPPP
btalk cold	VNNPOPPP
btalk condensed	NMWOOPPP
btalk cooky	VMONOPPP
btalk crepe	MQTPOPPP
btalk crisp	UNPPOOPP
btalk crumble	ZJMOPPPP
btalk crust	JPPVPPPP
btalk cucumber	MTPOPPPP
btalk curry	UJRPPPPP
btalk date	SMPOPPPP
btalk diet	WISOPPPP
btalk dressing	LOUSMPPP
btalk drink	TPPPMPPP
btalk dry	NXMPNPPP
btalk ear	VPPPOPLP
btalk edamame	NUNPPPPP
btalk egg	VQNPMPPP
btalk eggnog	JVPPPPPP
btalk energy	TMOOONMV
btalk extra	WOLPOPPP
btalk face	UOOPOPPP
btalk fat	QNOUMPPP
btalk fiber	SMPPPPPP
btalk fillet	NOPPPSPP
btalk fish	VNMOPPPP
btalk free	WMOPNPPP
btalk fried	QJTSNPPP
btalk frijole	JPVPPPPP
btalk fruit	XLOONPPP
btalk gingerbread	KUPPPPPP
btalk greek	JTSPPPPP
btalk green	VQLPOPPP
btalk grilled	JZNPOPPP
btalk half	TLPPPPPP
btalk hollandaise	LNWPPPPP
btalk hot	YONOLPPP
btalk hummus	NTPPNPPP
btalk icing	MRPRPPPP
btalk instant	LVPPOPPP
btalk item	JPPPPWPP
btalk jalapeno	MPPTPPPP
btalk jam	XNOLOPPP
btalk jar	UPPPOOMP
btalk jeon	TLPPPPPP
btalk jo	ULOPPPPP
btalk juice	VMNQOPPP
btalk kimchi	UKPPPPPP
btalk king	SPMPPPPP
btalk lane	YOLPMPPP
btalk lard	KSQQOPPP
btalk large	MPOPPNXO
btalk leaf	VROPNNMP
btalk lemon	ZJMPPPPP
btalk lettuce	OKWPPPPP
btalk light	WLOPNPPP
btalk lime	VJQPPPPP
btalk little	WPPPPMNP
btalk liver	QMPSPPPP
btalk mango	KWOPPPPP
btalk margarita	VLPPOPPP
btalk marinara	OVLPOPPP
btalk mash	KQUPPPPP
btalk meal	XPOPIPPP
btalk milk	ULTPLPPP
btalk min	WNNOOPPP
btalk minced	LOUPPPPP
btalk minestrone	LUPPOPPP
btalk mini	IWRPOOQP
btalk mozzarella	OOTOOPPP
btalk munchy	TLPPPPPP
btalk nasi	LVNPPPPP
btalk new	KWOPPPPP
btalk no	VOOPMPPP
btalk nut	VMOOOPPP
btalk oat	OOUPOOPP
btalk oatmeal	PUNOOPPP
btalk octopus	TPLPPPPP
btalk oil	RLQULPPP
btalk olive	RRITPPPP
btalk oyster	ULOPPPPP
btalk packet	UOOPPPNP
btalk pad	ULPPPPPP
btalk paneer	PTLPPPPP
btalk papaya	MRRPPPPP
btalk pea	SQOOOPPP
btalk peach	SLROPPPP
btalk pepper	TNPOOPPP
btalk pickle	WJKTPPPP
btalk pie	WLOOOPPP
btalk pig	LUNRPPPP
btalk pita	LOQUOPPP
btalk pizza	SMQPPPPP
btalk plain	NQRPOPPP
btalk plate	SOPPMRRN
btalk pork	OSSOMPPP
btalk portion	LPPPPPTP
btalk potato	VLUMMPPP
btalk proat	TLPPPPPP
btalk prosciutto	MTOPPPPP
btalk protein	UTKPNPPP
btalk quinoa	MUPOOPPP
btalk rajma	LTQPPPPP
btalk ratatouille	MUOPPPPP
btalk raw	MSQPPPPP
btalk red	PMTQNOPP
btalk restaurant	VOOPLPPP
btalk rice	QNQSMPPP
btalk ripe	ULPPOPPP
btalk risotto	LUPPPPPP
btalk roasted	PSRPLPPP
btalk roti	RLTPNPPP
btalk salt	YINPPPPP
btalk sauce	NOTSMPPP
btalk scoop	JOPPPQVP
btalk sea	WNNOOPPP
btalk seabass	MVMPPPPP
btalk set	VMPPMPPP
btalk shaped	WIPPPPPP
btalk shell	KPOVPPPP
btalk sherry	VLOPPPPP
btalk shot	TPPPONPP
btalk shrimp	LUPPPPPP
btalk skin	KPPVOPPP
btalk slice	HPPPNUVP
btalk smoked	MPTPPPPP
btalk smoothy	MTPPPPPP
btalk soaked	VJPPPPPP
btalk sour	PPLSPPPP
btalk special	RPPPOPPP
btalk spiced	SLQPPPPP
btalk spring	TOMQPPPP
btalk st	WNOPLPPP
btalk star	UNPPNPPP
btalk steamed	KTRPOPPP
btalk sticky	PLVPPPPP
btalk still	TPNPNPPP
btalk store	YKOPOOOP
btalk strong	WLNPNPPP
btalk sugar	VGRTMPPP
btalk sugarfree	LPQSPPPP
btalk tau	PTNPOPPP
btalk tea	RRNOOPPP
btalk thin	VOPPOMOP
btalk tip	VNOPNPPP
btalk toasted	NQRPPPPP
btalk tomato	MPUQNPPP
btalk topping	KPPVOPPP
btalk touch	VPPPOLPP
btalk tsuyu	NTNPPPPP
btalk tuna	LPWNOPPP
btalk tzatziki	NTNPPPPP
btalk up	UPPPLPPP
btalk vanilla	RNSPMPPP
btalk vegan	JSSPPPPP
btalk vegetable	ISWONPPP
btalk waffle	SPNPPPPP
btalk water	XOLONPPP
btalk white	PPSQMPPP
btalk wild	NQRPOPPP
btalk 奶	NPOTOPPP
btalk 美乃滋	MPPSPPPP
btalk 要	TPOMPPPP
btalk 香	MPPTPPPP
bundefined #unitclove	PUPPPKPP
bundefined #unitpot	PUPPPKPP
bundefined #w0a	MNPPPVPP
bundefined #w0shared	OOPPPSPN
bundefined 100%	TLPPPPPP
bundefined 30%	SMPPPPPP
bundefined 5	TLPPPPPP
bundefined 50%	TLPPPPPP
bundefined aunitside	TPPPPLPP
bundefined b	SMPPPPPP
bundefined baby	UKPPPPPP
bundefined banana	LTPPPPPP
bundefined benedict	UKPPPPPP
bundefined bfast	UKPPPPPP
bundefined bit	TOPPPMPP
bundefined blood	UKPPPPPP
bundefined bourke	LTPPPPPP
bundefined brain	SMPPPPPP
bundefined burrito	NRPPPPPP
bundefined candy	TLPPPPPP
bundefined carrot	TMPPPPPP
bundefined cereal	MSPPPPPP
bundefined champagne	UKPPPPPP
bundefined chippy	KUPPPPPP
bundefined club	JVPPPPPP
bundefined combo	JVPPPPPP
bundefined costa	VJPPPPPP
bundefined costco	TLPPPPPP
bundefined crabby	TLPPPPPP
bundefined crispy	KUPPPPPP
bundefined cu	LTPPPPPP
bundefined cutting	SMPPPPPP
bundefined dabba	WIPPPPPP
bundefined dessert	TLPPPPPP
bundefined dinner	WJPPPPPP
bundefined dr	TLPPPPPP
bundefined elevense	UKPPPPPP
bundefined extra	ORPPPPPP
bundefined free	TLPPPPPP
bundefined frozen	MSPPPPPP
bundefined fry	LUPPPPPP
bundefined full	JVPPPPPP
bundefined g	MTPPPOPP
bundefined gate	SMPPPPPP
bundefined girl	UKPPPPPP
bundefined grande	NOPPPTPP
bundefined gs	HXPPPPPP
bundefined gujju	LTPPPPPP
bundefined half	TLPPPPPP
bundefined harmless	MTPPPPPP
bundefined hoesik	TLPPPPPP
bundefined homemade	TLPPPPPP
bundefined hong	KUPPPPPP
bundefined innocent	KUPPPPPP
bundefined inside	JVPPPPPP
bundefined item	UPPPPKPP
bundefined kena	SMPPPPPP
bundefined kiwi	TLPPPPPP
bundefined konbini	KUPPPPPP
bundefined layover	TLPPPPPP
bundefined leftover	VJPPPPPP
bundefined lemon	LTPPPPPP
bundefined london	KUPPPPPP
bundefined louisa	KUPPPPPP
bundefined made	TMPPPPPP
bundefined madeleine	VJPPPPPP
bundefined manner	LUPPPPPP
bundefined marigold	LTPPPPPP
bundefined meal	TMPPPPPP
bundefined medium	OOPPPSPP
bundefined mon	TLPPPPPP
bundefined mr	TLPPPPPP
bundefined mtr	LTPPPPPP
bundefined mug	LVPPPMPP
bundefined natto	MSPPPPPP
bundefined new	TLPPPPPP
bundefined nyonya	KUPPPPPP
bundefined office	VKPPPPPP
bundefined olive	UKPPPPPP
bundefined open	LTPPPPPP
bundefined pad	MSPPPPPP
bundefined payday	UKPPPPPP
bundefined piece	UMPPPOPP
bundefined poppy	TMPPPPPP
bundefined potato	LTPPPPPP
bundefined q	RNPPPPPP
bundefined quest	MTPPPPPP
bundefined red	VKOPPPPP
bundefined rice	SNPPPPPP
bundefined rokeby	NRPPPPPP
bundefined saffola	LTPPPPPP
bundefined sahur	TLPPPPPP
bundefined salad	NSPPPPPP
bundefined salt	MSPPPPPP
bundefined saw	TLPPPPPP
bundefined scroll	MSPPPPPP
bundefined shady	UKPPPPPP
bundefined sheet	LVPPPNPP
bundefined short	WJPPPPPP
bundefined sour	WJPPPPPP
bundefined sticky	MSPPPPPP
bundefined surf	MSPPPPPP
bundefined sweet	ULOPPPPP
bundefined tall	NOPPPTPP
bundefined tea	UKPPPPPP
bundefined tropical	MSPPPPPP
bundefined twice	LTPPPPPP
bundefined twining	LTPPPPPP
bundefined upper	LUPPPPPP
bundefined veal	NRPPPPPP
bundefined vegetarian	LTPPPPPP
bundefined warm	JVPPPPPP
bundefined wheat	NTPPOPPP
bundefined wholefood	SMPPPPPP
bundefined wine	TLPPPPPP
bundefined zi	SMPPPPPP
bundefined 上班摸	TLPPPPPP
bundefined 夜	VJPPPPPP
bundefined 妈妈	TLPPPPPP
bundefined 小龙虾	UKPPPPPP
bundefined 昼	UKPPPPPP
bundefined 黑	LTPPPPPP
bundefined 야식	SMPPPPPP
bwhole #02	SPPPPJSP
bwhole #exactg	VPPPPKPP
bwhole #w0half	OPPPPQTN
bwhole bowl	OPPPNOKY
bwhole plate	PPPPOPLW
cabsent name  	ONMPXQMO
cabsent name  and	PIM]LQOP
cabsent name  comma	VMOQLQRN
cabsent name  with	QTNONQOP
cabsent part comma 	RPPPOPPP
cafter name  	[YLNCPRL
cafter name  and	N^HOLRQO
cafter name  colon	ONWOLNUM
cafter name  comma	X\\INJNON
cafter name  in	WOOPONPP
cafter name  line	M^IONPQN
cafter name  madewith	PHYPPPPP
cafter name  on	XMQOMOOO
cafter name  stop	SVMONPOO
cafter name  with	JaJOLQOO
cafter name and and	O[KONPOO
cafter name colon colon	PWIPPPPP
cafter name colon comma	PTMPPPPP
cafter name comma 	VOOPOONP
cafter name comma comma	NbFOLPOO
cafter name line line	PZKONPOO
cafter name stop 	VOOPNMRO
cafter name stop line	YMNPONOP
cafter name stop stop	NYMONPOO
cafter name with with	OXKPOPPP
cafter part  	RE\\PMROP
cafter part  line	OUOPOPPP
cafter part colon colon	PJVPPPPP
cafter part colon comma	N@bPPPPP
cafter part with 	ROOPNPTN
cbefore name  	LgINIQNN
cbefore name  and	PnANINNN
cbefore name  colon	P=fPOPPP
cbefore name  comma	P^KOLOOO
cbefore name  in	STMPNOPP
cbefore name  line	OdDOMOOO
cbefore name  madewith	Q8hPOPPP
cbefore name  stop	P\`DOOOPP
cbefore name  with	QWTNKNNN
cbefore name and and	MbCPOPPP
cbefore name and comma	PUKPPPPP
cbefore name and with	NYJPPPPP
cbefore name colon colon	PXIPPPPP
cbefore name colon comma	OYJPOPPP
cbefore name comma and	Q^IOMNOO
cbefore name comma comma	Nl>OMOOO
cbefore name comma with	OUMOPPPP
cbefore name in with	PULPPPPP
cbefore name line line	Og?OMOOO
cbefore name on with	MYLPOPPP
cbefore name stop and	K_HPOPPP
cbefore name stop stop	OaCPOPOP
cbefore name stop with	PULPPPPP
cbefore name with 	O[JPNPPP
cbefore name with and	RbCOKQOO
cbefore name with comma	QZJONOOO
cbefore name with line	OVLPPPPP
cbefore part  	PE]POPPP
cbefore part  and	OE]POPPP
cbefore part  with	OUMPOPPP
cbefore part colon 	PFZPPPPP
cbefore part colon and	MKYPPPPP
cbefore part colon comma	Q5kPOPPP
cbefore part colon line	PE]PPPPP
cbefore part colon stop	MZKPOPPP
cbefore part comma 	OIYPOPPP
cbefore part comma and	PHXPPPPP
cbefore part comma comma	PWJPPPPP
cbefore part comma in	ONTPOPPP
cbefore part comma on	PLTPPPPP
cbefore part comma with	OUMPPPPP
cbefore part in with	MWMPPPPP
cbefore part line line	PE\\PPPPP
cbefore part madewith 	PLTPPPPP
cbefore part madewith and	P:gPPPPP
cbefore part madewith comma	QC]POPPP
cbefore part madewith in	PNRPPPPP
cbefore part madewith on	PIWPPPPP
cbefore part on and	PKUPPPPP
cbefore part with 	OIYPOPPP
cbefore part with and	MK\\PNPPP
cbefore part with comma	NMXONPPP
cbefore part with in	PJWPPPPP
cbefore part with line	PZGPPPPP
cbefore undefined undefined 	OgIMJNMM
cbefore undefined undefined colon	O[JOOPOO
cbefore undefined undefined comma	GdKONOOO
cbefore undefined undefined in	WNOOOPPO
cbefore undefined undefined on	QXLONOOO
cbefore undefined undefined stop	KaKOMOOO
cbefore undefined undefined with	TVKONOOO
cname name  	JOLIjIUI
cname name  and	NOBLhTLM
cname name  colon	OAbMVNQL
cname name  comma	PMTL^LPJ
cname name  in	bFONPNNN
cname name  line	TYLNKUJN
cname name  madewith	J;pNNVLN
cname name  on	\\JJN[JMN
cname name  stop	UQMNRPQM
cname name  with	L[PLQTKL
cname name  with or	MPPPTPPP
cname name and 	R>JOmMIT
cname name and and	SUJOMSPO
cname name and colon	OPRPOPJV
cname name and comma	^NKOIPLU
cname name and in	ZKMPNPPP
cname name and on	YPLPNOOP
cname name and with	P\\IOLQOO
cname name colon 	NPJOTOUO
cname name colon and	OWNPLPPP
cname name colon colon	PTOPMQSN
cname name colon comma	M\\IONROO
cname name colon with	NXKPOPPP
cname name comma 	KEKNhHZL
cname name comma and	MXINTTNN
cname name comma colon	NONPSNTO
cname name comma comma	Ln@NFYLM
cname name comma on	XMMORONO
cname name comma with	MWHOXPOO
cname name in 	IKQO^PNP
cname name in with	NTPPNPPP
cname name line 	NCKNhKVN
cname name line and	OKNOZPOO
cname name line colon	NPPPPKTT
cname name line comma	OPTPMMNU
cname name line line	NhDNJRMN
cname name line with	NQKPXPPP
cname name on 	LKMO]QOO
cname name on and	POOPRRPP
cname name on comma	QMYPJPPP
cname name on with	K\\HOQTNO
cname name stop 	NEMNgKRM
cname name stop and	QNMORRQO
cname name stop colon	NOOPOMYN
cname name stop in	XLMPQPPP
cname name stop line	UQOPPMOP
cname name stop stop	MeHOIQNN
cname name stop with	M\\IOOPOP
cname name with 	RAHNlNHU
cname name with and	MpCNATON
cname name with comma	ZUJOHQKS
cname name with in	YNPOMOOO
cname name with line	QTNPOQOP
cname name with on	\\NLOONNO
cname name with stop	OSMPOTNP
cname name with with	PSJPSPPP
cpart part  	MGZM[LOO
cpart part  and	LIYOVOOO
cpart part  colon	RUKPOPPP
cpart part  comma	QRRPKNPR
cpart part  in	ZMOOLOPO
cpart part  line	OZIPNQOP
cpart part  on	RLTOOQOO
cpart part  stop	RPOPORMS
cpart part  with	NaFOMQOO
cpart part colon 	NGRN_MPN
cpart part colon and	MKZOPPOP
cpart part colon colon	PNUONONS
cpart part colon comma	KAlOJTNN
cpart part colon in	MLZPNQPP
cpart part colon line	NBcOMROP
cpart part colon on	OOTPNRPP
cpart part colon stop	KTRPLNQS
cpart part colon with	OJYPNPPP
cpart part comma 	KJLNhMMN
cpart part comma and	JI]OSPOO
cpart part comma comma	RI_PEMRR
cpart part comma in	QLXOMPOO
cpart part comma madewith	OOUPNPPP
cpart part comma on	OI\\PONPP
cpart part comma stop	QPLPSPPP
cpart part comma with	OHaOLNOO
cpart part in 	NKLO^OPP
cpart part in and	TF^OJNPP
cpart part in comma	RQQPMNJW
cpart part in with	NUOPNROP
cpart part line 	OPMPUMQP
cpart part line line	PF[POPPP
cpart part madewith 	JFRO\`QNP
cpart part madewith and	L@pOHOOO
cpart part madewith comma	PJZOMPMR
cpart part madewith in	NNRPORPP
cpart part madewith line	PVJPPPPP
cpart part madewith on	TMZPJMOP
cpart part madewith with	OYHPOQPP
cpart part on 	PNGO\\PPP
cpart part on and	OKWPOPPP
cpart part on comma	PPPPPPKU
cpart part on in	VNMPPPPP
cpart part on with	JNZPOPPP
cpart part stop and	PKVPPPPP
cpart part stop comma	PKWPOPMR
cpart part stop stop	RLUPNPOO
cpart part undefined 	NNPPWNQO
cpart part undefined and	PKXPNPPP
cpart part with 	PBXN\\PMO
cpart part with and	PMdNFPNN
cpart part with comma	SMZNJLQQ
cpart part with in	ZLNONQOO
cpart part with line	OLTPOSPP
cpart part with on	TMSPMQPP
cpart part with with	PWIPPQPP
ctalk name  	lFTV:JXH
ctalk name  and	dPHNGROO
ctalk name  colon	ZMVONNJO
ctalk name  comma	YIPNJK[N
ctalk name  in	ZLZNJMMN
ctalk name  line	QTMONSOO
ctalk name  madewith	PLWPNPPP
ctalk name  on	bMOOLLNN
ctalk name  stop	ULTNKLYL
ctalk name  with	PS[MIPNN
ctalk name and 	jJKOFLF[
ctalk name colon 	VNOPMPOP
ctalk name comma 	\`OMMJNRM
ctalk name comma and	QUNOLROO
ctalk name comma in	VOOONPOO
ctalk name in 	TOPPOMUL
ctalk name line 	UNOULPMQ
ctalk name on 	XPQNMKRN
ctalk name stop 	\\OOMMONO
ctalk name stop stop	OVLPOPPP
ctalk name with 	dLKSFNFX
ctalk name with and	RVMONPPP
ctalk name with stop	UNOPOPPP
ctalk name with with	MVNPOQPP
ctalk part  	XJSWFMPQ
ctalk part colon 	WHTSKPIV
ctalk part colon in	KK[POPPP
ctalk part colon with	OMVOPPPP
ctalk part comma 	TF^TEPNP
ctalk part comma in	MG_PNPPP
ctalk part comma with	OJ[PONPP
ctalk part in 	QQSONONP
ctalk part madewith 	OMXPLOQP
ctalk part madewith with	OSNPPPPP
ctalk part on 	RLLXNPPP
ctalk part stop 	OPMUPPPP
ctalk part with 	\\ONTGMMR
ctalk part with and	JUROOQPP
ctalk part with comma	ONSPOQMT
ctalk part with in	OL[PMOPO
ctalk part with with	OKWPPPPP
ctalk undefined undefined 	fQJKITIN
ctalk undefined undefined and	aNLNLNNO
ctalk undefined undefined colon	WVINMQMP
ctalk undefined undefined comma	WUIMLWLO
ctalk undefined undefined in	^QLONKNO
ctalk undefined undefined line	USNONMOP
ctalk undefined undefined on	YQKNMUNN
ctalk undefined undefined stop	UTKMLYMM
ctalk undefined undefined with	VVJNKVMN
cundefined undefined undefined 	SXKMJYLN
cundefined undefined undefined colon	VPPPPOMN
cundefined undefined undefined in	VSNPNMPP
cundefined undefined undefined line	NSNPPPNR
cundefined undefined undefined on	YNPPNLPP
cundefined undefined undefined stop	WLOPNQOP
cundefined undefined undefined with	[IOPOOPP
cwhole name  	ZPNOJMSP
cwhole name  stop	OPPPPNWN
cwhole name  with	XPMPONOP
cwhole name and 	WNMPMPOS
cwhole name with 	PPPPOPLU
cwhole part  	TPMPOPLU
cwhole part colon 	UOOPMPNR
cwhole part comma 	OPOPOPMW
cwhole part with 	NPPPOPMW
cwhole undefined undefined 	cDOPOLOP
cwhole undefined undefined colon	WMOPPPPM
cwhole undefined undefined comma	[NOPOLNP
dname   #0.002	UOOPNPOP
dname   #0.003	UPOPNPOP
dname   #0/00	POQOMPUO
dname   #0/000	UOOPNPOP
dname   #01	MPOONQVO
dname   #01size	OPPPMOVP
dname   #02	OOPOPPTO
dname   #02size	PPPPNNVP
dname   #exact	POOOOPWM
dname   #unit	ONPOMQXM
dname   #w0	NOOONO[M
dname   #w1	QOQOOMUO
dname   #w2	QNPOQMUO
dname   #w2size	NPOPPNVP
dname   #w3	SNNNQNSO
dname   #w5	WOOOOONP
dname   #x1	OOPPNPUP
dname   #x2	NOOPNOWP
dname   #x3	OOPPNPUP
dname   a	OPOOSNRP
dname   alcohol()	SMTNOPPP
dname   aunit	QOOONNYN
dname   bean()	NSROMPPP
dname   bread()	SJLPXPOP
dname   bread(-	RQLNTPOP
dname   bread-)	POUPMPPP
dname   cafe(-	OLPOWPOP
dname   cafe--	NOMO[ONO
dname   cereal(-	PLLPYPPP
dname   chatter	SOROTNMN
dname   cheese()	LWOOOPPP
dname   cheese(-	OXMRKPPP
dname   detail	PNWROOMO
dname   dish()	SHNPXPOP
dname   dish(-	THNOXPOP
dname   dish-)	QVMOOOOO
dname   dish--	OUNOPOOO
dname   drink()	PXLPMPPP
dname   drink(-	OWLPPPPP
dname   egg()	OVPPKPPP
dname   egg(-	QTJPRPOP
dname   energy	QOPOQO\`@
dname   fat()	OVLRNPPP
dname   fat(-	PUOPLPPP
dname   fish()	SNROOPOP
dname   fish(-	OSMQPPPP
dname   fish-)	OKOPWPPP
dname   food1	TMPOUONO
dname   food2	QOTQQOMN
dname   food3	RQPOSOMN
dname   fruit()	STROJPOP
dname   fruit(-	NWPPKPPP
dname   grain()	OUOPOOQN
dname   grain-)	SJOPVPOP
dname   measure	SNPOPOUM
dname   meat()	RNVOMPOP
dname   meat(-	PMQPTPPP
dname   meat-)	NQQSLPPP
dname   milk()	OYIPOPPP
dname   milk(-	PZKOOOOO
dname   nut(-	QQNPPPPP
dname   potato()	QUNPNPOP
dname   potato(-	NWNPOPOP
dname   potato-)	PLPPTPPP
dname   sandwich()	SDLP^POP
dname   sandwich(-	ODTO\\POP
dname   sauce()	P[NQHPOP
dname   sauce(-	P[KTIPOP
dname   seller	UMQOQONO
dname   shake()	PHOOZPPP
dname   shake(-	PNNPUPPP
dname   snack()	QTNQNPOP
dname   snack(-	OOLPWPOP
dname   snack-)	PQUPKPPP
dname   snack--	NOVPOPOP
dname   soup(-	NLTPSPPP
dname   soup--	OONPVPOP
dname   spice(-	PPWPJPPP
dname   sweet()	UHSOSOOO
dname   sweet(-	QESOZPOP
dname   sweet--	OOOPTPOP
dname   unknown1	QNROTONO
dname   unknown2	TPPOSONO
dname   unknown3	ROMRVOMN
dname   vegetable()	N\\MQKOOO
dname   vegetable(-	O\\LPJPOP
dname   yogurt()	PUPOLPPP
dname  and #01	MOPPOWOP
dname  and #w1	KPPPOWOP
dname  and #w2	NOOONURO
dname  and a	SPPPMQPP
dname  and alcohol()	PUOPMPPP
dname  and aunit	RPPPNROP
dname  and bread()	PTNPOPPP
dname  and cafe()	O\\NPHPPP
dname  and cafe(-	OZNOJOOO
dname  and chatter	USNONOOO
dname  and cheese()	PKNPXPPP
dname  and cured()	PLOPVPPP
dname  and cured(-	PLOPVPPP
dname  and detail	TRIOTOOO
dname  and dish()	OVOPNPPP
dname  and dish(-	ONNPVPPP
dname  and dish-)	OUOPNOPP
dname  and drink(-	PVMPNPPP
dname  and fat()	PKPPUPPP
dname  and food1	MRNOVOPO
dname  and food2	SOKOWOOO
dname  and food3	MTIOYOOO
dname  and fruit()	PPLPUPPP
dname  and grain-)	POPPQPPP
dname  and measure	MMOPMYQO
dname  and meat()	TQKPQPPP
dname  and meat(-	PUOPMPPP
dname  and milk(-	PWMPNPPP
dname  and potato()	NTOPPPPP
dname  and potato(-	OXNPMOPP
dname  and sandwich(-	PIOPXPPP
dname  and sauce()	OLNQWPPP
dname  and sauce(-	PKMRXPPP
dname  and shake()	PUPPLPPP
dname  and snack(-	PXOPIPPP
dname  and soup()	PWPPIPPP
dname  and spice()	QKNRUPPP
dname  and spice(-	PKPPVPPP
dname  and sugar()	QJOQVPPP
dname  and sugar(-	PLOPVPPP
dname  and sweet()	PRMRPPPP
dname  and sweet(-	RSOPNPPP
dname  and sweet-)	QPPPQPPP
dname  and unknown2	XNOOLOOO
dname  and unknown3	VPLOPOOP
dname  and vegetable()	ORKPWOOO
dname  and vegetable(-	ORMPSPPP
dname  and yogurt()	NVPPLPPP
dname  colon #01	TPOPSMNP
dname  colon #exact	OPOPQNVM
dname  colon bean()	PMVPNPPP
dname  colon bean(-	PLUPPPPP
dname  colon bread()	RLTPOPPP
dname  colon bread(-	PLWPMPPP
dname  colon cereal()	PNSPOPPP
dname  colon chatter	TORPLPPP
dname  colon cheese()	PMUPNPPP
dname  colon cured()	NOUPOPPP
dname  colon detail	PKXOQOOO
dname  colon dish(-	PJYPNPPP
dname  colon energy	PPOPOPYI
dname  colon fish()	PNUPOPPP
dname  colon fish(-	PKVPPPPP
dname  colon food3	ONSOSOOO
dname  colon fruit()	PKWPOPPP
dname  colon grain(-	OMVPOOPP
dname  colon measure	XPPPMMOP
dname  colon meat(-	PLVPNPPP
dname  colon nut()	OOUPNPPP
dname  colon sandwich(-	PMVPNPPP
dname  colon seller	LOOPVPPP
dname  colon snack()	PPLPUPPP
dname  colon sweet()	ONWPMPPP
dname  colon sweet(-	PMPPSPPP
dname  colon unknown3	PKXPOPPP
dname  colon vegetable()	ONMPWPPP
dname  comma #02	IPPPOPYP
dname  comma #exact	MOPPON^J
dname  comma #unit	QOQPOKYK
dname  comma #w0	QOPOPMWM
dname  comma #w2	ROOPNLUO
dname  comma a	UPPPMNQP
dname  comma alcohol()	OJZPNPPP
dname  comma aunit	ROOONNUO
dname  comma cafe()	OKWPQPOP
dname  comma cafe(-	PKWPPPPP
dname  comma chatter	RNROSOOO
dname  comma cheese()	ONLPWPPP
dname  comma cured(-	OLVPOPPP
dname  comma detail	PLQOWOOO
dname  comma dish()	OVOPMPPP
dname  comma dish(-	PWOOLOOO
dname  comma energy	PPPPOPXJ
dname  comma fish(-	PXJPOPPP
dname  comma food2	QNQOSOOO
dname  comma grain(-	PMQPTPPP
dname  comma measure	ROROVJQN
dname  comma milk(-	PVLPOPPP
dname  comma sandwich(-	OXOOLPOP
dname  comma sauce()	UPNOOPPP
dname  comma sauce(-	QLNQUPPP
dname  comma snack()	RUOPKPPP
dname  comma sweet()	PMQPSPPP
dname  comma sweet(-	O[IPOPOP
dname  comma unknown1	LOPOXPOO
dname  comma unknown2	PNYOLOOO
dname  comma unknown3	UUNOLOOO
dname  comma vegetable()	RQJOUPOP
dname  comma yogurt()	PMUPOPPP
dname  in a	XPPPPIPP
dname  in alcohol()	VKOPOPPP
dname  in aunit	VPOPOOMO
dname  in bread()	ONVPNPPP
dname  in cafe()	QUKPPPPP
dname  in chatter	NOWOOPOO
dname  in cured()	PTLPPPPP
dname  in detail	QUNPMPPP
dname  in drink()	MSTPLPPP
dname  in fat(-	PLUPPPPP
dname  in food1	ZNMPMPPP
dname  in food3	YMLPNPPP
dname  in fruit()	XLNPOPPP
dname  in measure	TNRPPMOP
dname  in meat()	TNLPSPPP
dname  in meat(-	OOMPUPPP
dname  in milk()	NNVPOPPP
dname  in milk(-	PUMPNPPP
dname  in nut(-	PUKPPPPP
dname  in sauce()	QTIPSPPP
dname  in soup()	NMXPNPPP
dname  in sugar()	MMSPSPPP
dname  in sweet()	NLXPNPPP
dname  in sweet(-	OLVPOPPP
dname  in unknown2	WOLPOPOP
dname  in unknown3	\`IKONPOP
dname  in vegetable()	RNSPNPPP
dname  line bread()	PVMPNPPP
dname  line bread(-	PTNPOPPP
dname  line detail	OUOPMPPP
dname  line dish(-	OWNPNPPP
dname  line egg()	PVJPPPPP
dname  line fish(-	PROPPPPP
dname  line milk()	PSNPPPPP
dname  line snack()	OUOPOPPP
dname  line sweet()	PUMPPPPP
dname  line sweet(-	OWMPNPPP
dname  line unknown2	MTPPPPPP
dname  line vegetable()	PULPOPPP
dname  madewith #exact	PPOPPUMP
dname  madewith #unit	PPOPPUNP
dname  madewith a	LPPPOVPP
dname  madewith bean()	PLUPOPPP
dname  madewith bean(-	PIXPOPPP
dname  madewith bread()	PLXPMPPP
dname  madewith cereal()	PNTPNPPP
dname  madewith cereal-)	PPUPKPPP
dname  madewith detail	OMQOUOPO
dname  madewith drink()	RNIPXPPP
dname  madewith egg()	PLVPOPPP
dname  madewith fat()	PMPPTPPP
dname  madewith fish()	PMVPNPPP
dname  madewith fish(-	PMTPPPPP
dname  madewith food2	NNYPLPPP
dname  madewith food3	ONXPLPPP
dname  madewith fruit()	PJZPMPPP
dname  madewith grain()	PI[PMPPP
dname  madewith grain(-	PKVPOPPP
dname  madewith meat(-	PIWPPPPP
dname  madewith milk()	PLSPQPPP
dname  madewith milk(-	PIYPOPPP
dname  madewith nut()	PMWPNOPP
dname  madewith nut(-	POQPPPPP
dname  madewith potato()	PLWPNPPP
dname  madewith powder(-	PNUPNPPP
dname  madewith sauce()	PLXPLPPP
dname  madewith sauce(-	PNLPWPPP
dname  madewith sugar()	PPUPLPPP
dname  madewith sweet()	PNVPMPPP
dname  madewith sweet(-	POTPMPPP
dname  madewith unknown3	LL[POPPP
dname  madewith vegetable()	SJWPMPPP
dname  madewith yogurt()	PLVPOPPP
dname  on #03	TPPPOOOP
dname  on a	TPPPWEPP
dname  on a sandwich-)	PPVPJPPP
dname  on bread()	PQMPUPOP
dname  on chatter	VOOONPOO
dname  on food1	TOSPLPPP
dname  on food2	VNLORPOO
dname  on fruit()	UMOPOPPP
dname  on grain()	NUOPOPPP
dname  on measure	XOOPONOO
dname  on sweet()	XNLPOPPP
dname  on unknown2	UOOOPPOO
dname  on unknown3	\\JMPNPPP
dname  on vegetable()	NZJPNPPP
dname  stop #01	QPPPTMOP
dname  stop #exact	MPPPPQXK
dname  stop #w0	LOOOOR[J
dname  stop a	VPPPOJQP
dname  stop alcohol()	OVNPOPPP
dname  stop chatter	[MNOMOOO
dname  stop cured()	SITPPPPP
dname  stop detail	QONOUOOO
dname  stop grain()	OLVPOPPP
dname  stop measure	TOPPNRNO
dname  stop meat(-	PJUPRPPP
dname  stop milk()	PNOPTPPP
dname  stop sugar()	VMOPOPPP
dname  stop sweet()	RSMPOPPP
dname  stop sweet(-	OYMPMPPP
dname  stop unknown2	YNNOMPOO
dname  with #01	NOPPPVNP
dname  with #02	MOOPOZMP
dname  with #03	OOOPPVMP
dname  with #exact	OOOPOZJO
dname  with #unit	PNOOOZLO
dname  with #w2	OMSPOSNP
dname  with a	MOOONYOO
dname  with alcohol()	OPSPNPPP
dname  with aunit	QNOOOVOO
dname  with bean()	OLUPRPPP
dname  with bread()	OUNPNPPP
dname  with cheese()	SQKPSPPP
dname  with detail	QTROMOOO
dname  with dish-)	OYMPLOPP
dname  with dish--	OXOONOOO
dname  with drink()	OI\`PIPPP
dname  with drink(-	PIYPOPPP
dname  with egg(-	PTOPOPPP
dname  with fat()	PZGOQPPP
dname  with fish(-	PIYPOPPP
dname  with food1	KSTOROOO
dname  with food2	NQVOOOOO
dname  with food3	OURONOOO
dname  with grain()	OVJORPPP
dname  with grain(-	PTLPQPPP
dname  with measure	QQROMRNO
dname  with meat()	PMUPOPPP
dname  with milk(-	PRMPSPPP
dname  with or unknown1	MPPPTPPP
dname  with potato()	PUJPQPPP
dname  with potato(-	OVMPOOPP
dname  with sandwich()	TJSPOPPP
dname  with sauce()	NWMOQOOO
dname  with sauce(-	OTKOUOOO
dname  with shake()	ONUPOPPP
dname  with snack()	OUNPOPPP
dname  with soup(-	PXIPOPPP
dname  with spice()	RMSPOPPP
dname  with sugar()	MXMPPPPP
dname  with sweet()	TQNPOPPP
dname  with unknown2	PMVPNOOP
dname  with unknown3	IZSONOOO
dname  with vegetable--	PUOPLPPP
dname  with yogurt()	ORLPSPPP
dname and  #02	UPPPPLOP
dname and  #exact	OPPPOOLW
dname and  #unit	NPPPPNOV
dname and  #w0	NPOPRNJY
dname and  a	SPPPQLPP
dname and  cafe()	RKPPSPPP
dname and  cafe(-	PLPPTPPP
dname and  chatter	XOOOMPOO
dname and  detail	TMFOZPPP
dname and  dish()	UHOPTPPP
dname and  energy	PPPPOPD]
dname and  fat()	OPPRPPPP
dname and  food2	OOOPUPPP
dname and  food3	VMMPQPPP
dname and  grain()	UMPPQNOO
dname and  measure	RPTPROGS
dname and  potato()	SMPNRPPP
dname and  soup()	PMPPTPPP
dname and  soup(-	PKPPUPPP
dname and  sweet()	YKOPNPPP
dname and  sweet(-	UNNPOPPP
dname and  unknown1	UPPPMPPP
dname and  unknown2	VOOPMPPP
dname and  unknown3	ZLNQMPOO
dname and  vegetable()	RKNPUPPP
dname and and bean()	OSNPPPPP
dname and and chatter	WMOPNPPP
dname and and fruit()	OTMPPPPP
dname and and vegetable()	PXMPLPPP
dname and colon #exact	PPPPPPJW
dname and comma chatter	UPNPNPPP
dname and comma detail	VRLPLPPP
dname and comma measure	ROOPNSLS
dname and comma unknown1	VPPPKPPP
dname and comma unknown2	WOKPOPPP
dname and in unknown3	XLNPOPPP
dname and with sauce()	OWKPOPPP
dname and with sugar()	OTPPNPPP
dname colon  vegetable()	PTLPPPPP
dname comma  #exact	OPPPOLZM
dname comma  #w0	PPPPOPUM
dname comma  #w1	UPPPPOLP
dname comma  a	RPPPTMMP
dname comma  chatter	YOOOKPOP
dname comma  cheese()	PMPPTPPP
dname comma  dish-)	QMJPXPPP
dname comma  energy	OPPPPPUL
dname comma  grain()	VMNMRPPP
dname comma  measure	OOOOSLUO
dname comma and a	LPPPPUPP
dname comma and detail	PUOPMPPP
dname comma and dish-)	PKOPVPPP
dname comma and sauce()	OWOPLPPP
dname comma and vegetable()	OYNPJPPP
dname comma colon detail	OPNPTPPP
dname comma comma #exact	POPPPWLO
dname comma comma bean()	PSNPPPPP
dname comma comma bean(-	PSNPOPPP
dname comma comma bread()	PUMPOPPP
dname comma comma chatter	UMOPPPPP
dname comma comma cheese()	PVMPNPPP
dname comma comma cured()	PTNPOPPP
dname comma comma dish()	PSNPOPPP
dname comma comma dish(-	OYLONOOO
dname comma comma food3	PUMPOPPP
dname comma comma fruit()	OYIPOPPP
dname comma comma measure	MLPPOZNO
dname comma comma meat()	PUKPPPPP
dname comma comma meat(-	PUMPOPPP
dname comma comma milk(-	PULPPPPP
dname comma comma nut()	PTMPOPPP
dname comma comma nut(-	PQOPPPPP
dname comma comma sandwich(-	OWNONOOO
dname comma comma sauce()	OWNPLPPP
dname comma comma sweet()	OWMPNPPP
dname comma comma sweet(-	OWMONOOO
dname comma comma unknown3	LYNOOOOO
dname comma comma vegetable()	OZJPMPPP
dname comma comma vegetable(-	PSNPPPPP
dname comma with dish-)	POLPVPPP
dname comma with dish--	OLNOYOOO
dname comma with fat()	NUOPNPPP
dname comma with sauce()	OUOPMPPP
dname in  a	TPPPPMOP
dname in  chatter	JPRPTPPP
dname line  #exact	OPPPOMUQ
dname line  #unit	PPPPPMTO
dname line  #w0	PPPPOOUM
dname line  chatter	UOPPMPPP
dname line  detail	LPOPVPPP
dname line  dish-)	PNMPVPPP
dname line colon #02	OPPPPMTP
dname line line #exact	OOPPPVMO
dname line line dish(-	OVNPNPPP
dname line line meat()	PTMPPPPP
dname line line meat(-	PTNPOPPP
dname line line milk(-	PUKPPPPP
dname line line sandwich(-	PTOPOPPP
dname line line sauce(-	PSNPOPPP
dname line line sweet()	PTMPOPPP
dname line line sweet(-	OWNONOOO
dname line line unknown3	LXNOOPOO
dname line line vegetable()	PTMPPPPP
dname on comma chatter	PPUPLPPP
dname on with detail	KWNPPPPP
dname on with unknown3	JXOPPPPP
dname on with vegetable()	PSNPPPPP
dname stop  #02	VPPPOLPP
dname stop  #exact	OPPPOLZM
dname stop  #w1	QPPPSOMP
dname stop  chatter	XOOPKPPP
dname stop  dish-)	OOLPVPPP
dname stop  measure	NOQPSNRO
dname stop  snack()	OMPPUPPP
dname stop and unknown2	SOOPOPPP
dname stop line #02	XPPPOLOP
dname stop line food3	WMNPOPPP
dname stop stop #exact	OOPPPTOO
dname stop stop dish(-	PVNPNPPP
dname stop stop sweet(-	OWMPOPPP
dname stop stop unknown3	JZNPOPPP
dname stop with milk()	PSNPPPPP
dname stop with sweet-)	PMOPUPPP
dname with  #0/00	PPPPPPFZ
dname with  #exact	PPPPPRC[
dname with  #unit	RPPPPOLT
dname with  #w0	NORPPPMT
dname with  #w1	JPPPOQVP
dname with  #w2	VPPPPPKO
dname with  a	SOPPOKTP
dname with  alcohol()	TMOOQPPP
dname with  aunit	NPPPPOMV
dname with  bean(-	PVOPMPPP
dname with  cafe()	RJPPTPPP
dname with  cheese()	LNPUQPPP
dname with  detail	YNJORPPP
dname with  dish()	RKPPSPPP
dname with  energy	PPPPPPGY
dname with  food2	VNNQMPPP
dname with  fruit()	PQOPQPPP
dname with  grain()	UKONTPNR
dname with  measure	PPPPWNJS
dname with  nut()	PVOQLPPP
dname with  nut(-	PLNPVPPP
dname with  sauce()	LINUXPPP
dname with  sauce(-	OLOPWPPP
dname with  snack()	PLPPTPPP
dname with  sugar()	KMOTUPPP
dname with  unknown1	VOOPLPPP
dname with  unknown2	VOOPMPPP
dname with  unknown3	ULNOSPPO
dname with  vegetable()	NSMPSPPP
dname with and a	IOPPPUSP
dname with and bread()	PULPOPPP
dname with and bread(-	PSOPNPPP
dname with and cheese()	PVMPMPPP
dname with and detail	VSKPNPPP
dname with and dish-)	PMPPSPPP
dname with and egg(-	PROPPPPP
dname with and fat()	NVOONPOP
dname with and food2	RUNPMPPP
dname with and fruit()	OWMPLPPP
dname with and grain-)	PWPPIPPP
dname with and measure	OVPPPNOP
dname with and nut()	PUMPOPPP
dname with and sauce()	PPRPOPPP
dname with and sauce(-	PWMONPPP
dname with and sugar()	NYMONPPP
dname with and sugar(-	PQOPPPPP
dname with and sweet()	NWNPNOOP
dname with and sweet-)	PVPPJPPP
dname with and unknown3	J[MPOPPP
dname with and vegetable()	OZLPKPPP
dname with and vegetable(-	PTMPPPPP
dname with comma #unit	SPPPPPKS
dname with comma #w0	LPPPPPMY
dname with comma chatter	YOMONOOO
dname with comma detail	RPTPKPPP
dname with comma food2	TQLPOPPP
dname with comma unknown1	SPSPKPPP
dname with comma unknown2	UPNOOPPO
dname with comma vegetable()	PUMPNPPP
dname with in unknown3	TNNPPPPP
dname with with sugar()	OVLPOPPP
dpart   #02	QPOPUPJR
dpart   #exact	TPOPONQP
dpart   #w0	UPPPQHSO
dpart   #w1	XPOPOLOP
dpart   alcohol()	RPKPSPPP
dpart   bean()	OOZPIPPP
dpart   bean-)	PSKPSPPP
dpart   bread(-	PPUPKPPP
dpart   cafe()	RRKNUPPP
dpart   cafe(-	PWNPLPPP
dpart   cereal()	ORUPKPPP
dpart   chatter	NPMSTPPP
dpart   cheese()	PSRPLPPP
dpart   cheese(-	POTPNPPP
dpart   detail	QKTRNPPP
dpart   dish()	PMTPPPPP
dpart   dish(-	NKZPMPPP
dpart   dish-)	ONVPMPPP
dpart   egg()	OLZPLPPP
dpart   fat()	OQTQJPPP
dpart   fish()	POUPMPPP
dpart   fish(-	PKTROPPP
dpart   food1	JOQPXPPP
dpart   food2	SNMPTPPP
dpart   fruit()	PLOPVPPP
dpart   grain()	QMPRQPPP
dpart   measure	NOPOOMSS
dpart   meat-)	OONPUPPP
dpart   milk(-	PKYPLPPP
dpart   nut()	OLUPPPPP
dpart   other()	POWPKPPP
dpart   potato()	NSQRLPPP
dpart   sauce()	PMQPRPPP
dpart   sauce(-	PLOQUPPP
dpart   sauce-)	OONPTPPP
dpart   snack()	PNVPLPPP
dpart   soup()	QNMOUPPP
dpart   soup-)	OOUPMPPP
dpart   spice()	NP\\OGPPP
dpart   sweet()	PQFO[PPP
dpart   sweet-)	OOLPVPPP
dpart   unknown1	]OMOJPOO
dpart   unknown3	OMUORPOO
dpart   vegetable()	NOYQJPPP
dpart   vegetable(-	PLVPOPPP
dpart   vegetable-)	PSHPUPPP
dpart  and a	UPPPPKPP
dpart  and cafe()	NWLPOPPP
dpart  and detail	NLSPTPPP
dpart  and dish()	PKUPPPPP
dpart  and egg()	PLTPPPPP
dpart  and food2	PMXPLPPP
dpart  and spice()	PPFPZPPP
dpart  and sugar()	OMVPNPPP
dpart  and unknown3	MLXPOPPP
dpart  and vegetable()	OLVOQPPP
dpart  comma #unit	PPPPPQMS
dpart  comma chatter	VPKPOPPP
dpart  comma detail	TQLRNPPP
dpart  comma potato()	PIWPPPPP
dpart  comma sauce()	PPRPOPPP
dpart  in unknown3	VOLPPPPP
dpart  line detail	PULPPPPP
dpart  line fish()	PSNPPPPP
dpart  line sauce()	PVKPPPPP
dpart  on grain()	OLVPOPPP
dpart  stop detail	UOMPOPPP
dpart  with a	LPPPOUPP
dpart  with bread()	OUMPOPPP
dpart  with cafe()	PSNPPPPP
dpart  with drink()	PKVPOPPP
dpart  with food3	MLYPOPPP
dpart  with fruit()	PQOPPPPP
dpart  with grain()	OXIPPPPP
dpart  with grain(-	PRNPPPPP
dpart  with sauce(-	PZIPNPPP
dpart  with soup(-	PUKPPPPP
dpart  with sugar(-	PUKPPPPP
dpart  with vegetable()	PMSPPPPP
dpart colon  #exact	PPPPPNUN
dpart colon  #w0	PPPPPPFZ
dpart colon  cheese()	POVPKPPP
dpart colon  cured()	OOUQLPPP
dpart colon  dish()	UOOPOPPP
dpart colon  egg()	RNNNTPPP
dpart colon  fruit()	PNVPMPPP
dpart colon  grain()	PJQPWPOQ
dpart colon  measure	NPOPYNNN
dpart colon  meat()	RPKPSPPP
dpart colon  potato()	OKVROPPP
dpart colon  soup()	PPKPVPPP
dpart colon  sweet(-	PMTPOPPP
dpart colon  vegetable()	OLTPRPPP
dpart colon and detail	MPVPMPPP
dpart colon colon detail	OOSPOPPP
dpart colon comma cafe(-	PMTPPPPP
dpart colon comma chatter	IPWPPPPP
dpart colon comma cheese()	PJWPOPPP
dpart colon comma dish(-	PKUPPPPP
dpart colon comma drink(-	PLUPPPPP
dpart colon comma fat()	PKUPPPPP
dpart colon comma fat(-	PLTPPPPP
dpart colon comma fish()	PNRPPPPP
dpart colon comma food2	OPUPNPPP
dpart colon comma food3	OOUPMPPP
dpart colon comma fruit()	PHYPPPPP
dpart colon comma milk()	PLTPPPPP
dpart colon comma milk(-	PKUPPPPP
dpart colon comma nut()	PIXPPPPP
dpart colon comma potato(-	PMSPPPPP
dpart colon comma sauce()	OJXPOPPP
dpart colon comma sauce(-	PKUPPPPP
dpart colon comma spice()	PKUPPPPP
dpart colon comma sugar()	PKUPPPPP
dpart colon comma sugar(-	PLTPPPPP
dpart colon comma sweet()	OLUPPPPP
dpart colon comma sweet(-	PMSPPPPP
dpart colon comma unknown3	NLWPPPPP
dpart colon comma vegetable()	PG\\POPPP
dpart colon comma vegetable(-	PKUPPPPP
dpart colon in unknown3	LOVPPPPP
dpart colon line bread(-	PJVPPPPP
dpart colon line fruit()	PKVPPPPP
dpart colon line grain()	PKVPPPPP
dpart colon line sauce()	PMTPPPPP
dpart colon line vegetable()	PKVPPPPP
dpart colon stop chatter	NOVPOPPP
dpart colon stop detail	LQTQNPPP
dpart colon stop measure	PPNPPNMV
dpart colon stop unknown2	LOXPNPPP
dpart colon with sweet()	PJVPPPPP
dpart comma  #unit	OPPPPQUL
dpart comma  #w1	YPPPNOLP
dpart comma  a	VPOPOONP
dpart comma  cheese()	PKWPNPPP
dpart comma  cured()	ONMRTPPP
dpart comma  detail	ONLPXPPP
dpart comma  dish()	PRKPSPPP
dpart comma  drink()	XOKOOPPP
dpart comma  fish()	PPLPTPPP
dpart comma  grain()	OIXOOPPR
dpart comma  grain(-	PLTPPPPP
dpart comma  measure	PONPYOJR
dpart comma  meat()	RPQOOPPP
dpart comma  sauce()	OOSPPPPP
dpart comma  sweet()	KNXPOPPP
dpart comma  unknown2	KOPPWPPP
dpart comma  vegetable()	ONTSMPPP
dpart comma  vegetable(-	PKVPOPPP
dpart comma and chatter	MOUPOPPP
dpart comma and sauce-)	PPWPJPPP
dpart comma and unknown2	KPQPUPPP
dpart comma and unknown3	NNUPOPPP
dpart comma and vegetable()	PLPPUPPP
dpart comma comma #exact	OPPPPOZI
dpart comma comma #unit	PPOPPOVL
dpart comma comma detail	NO\\QHPPP
dpart comma comma measure	NPSPMMOW
dpart comma comma unknown1	XPOPJPPP
dpart comma in bread()	OJYPOPPP
dpart comma in detail	PNVPNPPP
dpart comma in fat()	PRIPUPPP
dpart comma in unknown3	KPVPPPPP
dpart comma on bread()	PNVPMPPP
dpart comma on sweet()	PLUPPPPP
dpart comma stop detail	QPLPSPPP
dpart comma with alcohol()	OLUPPPPP
dpart comma with food3	MOVPNPPP
dpart comma with milk(-	PKVPPPPP
dpart comma with sauce(-	PKXPOPPP
dpart comma with unknown3	JNXPPPPP
dpart comma with vegetable()	PMTPPPPP
dpart in  detail	QLUPNPPP
dpart in  food2	MNLP[POP
dpart in  food3	PPMPTPPP
dpart in and detail	VOMPOPPP
dpart in and sauce(-	PLUPPPPP
dpart in comma #unit	PPPPPMMV
dpart line line bean()	PLTPPPPP
dpart line line vegetable()	PHXPPPPP
dpart madewith  bean()	PPLPUPPP
dpart madewith  chatter	NPOPTPPP
dpart madewith  egg()	PMSPPPPP
dpart madewith  fat()	PPTPLPPP
dpart madewith  food2	RPIPUPPP
dpart madewith  grain()	PNLPVPPP
dpart madewith  nut()	POSPMPPP
dpart madewith  sauce()	PPSPMPPP
dpart madewith  vegetable()	PLWPMPPP
dpart madewith and bread(-	PORPPPPP
dpart madewith and chatter	LPTPPPPP
dpart madewith and detail	QKVPOPPP
dpart madewith and egg()	PKUPPPPP
dpart madewith and fat()	PF[PPPPP
dpart madewith and food2	MOVPNPPP
dpart madewith and fruit()	PKVPOPPP
dpart madewith and grain(-	PKVPPPPP
dpart madewith and milk()	PIXPPPPP
dpart madewith and milk(-	PKUPPPPP
dpart madewith and sauce()	PKVPOPPP
dpart madewith and sauce(-	PMVPOPPP
dpart madewith and sugar(-	PKVPOPPP
dpart madewith and unknown3	OOSPPPPP
dpart madewith and vegetable()	PIXPPPPP
dpart madewith and yogurt()	PMSPPPPP
dpart madewith comma #exact	PPPPPQIV
dpart madewith comma #unit	PPPPPPUL
dpart madewith comma egg()	PMSPPPPP
dpart madewith comma grain()	PMUPOPPP
dpart madewith comma vegetable(-	PMSPPPPP
dpart madewith in a	NPPPPRPP
dpart madewith on bread()	PLVPOPPP
dpart madewith on detail	OKWPOPPP
dpart madewith with fruit()	OUMPPPPP
dpart on  bread()	OPMPSPPP
dpart on  cheese()	ONNUPPPP
dpart on  sauce()	POKRUPPP
dpart on in unknown3	VNMPPPPP
dpart on with chatter	LPUPOPPP
dpart stop  sauce()	PPJPVPPP
dpart undefined and vegetable()	PKUPPPPP
dpart with  #01	UPPPPQLP
dpart with  #02	UPPPOPMP
dpart with  #exact	OPPPPRKT
dpart with  #unit	OOOPPTJT
dpart with  #w0	PPOPPQIX
dpart with  a	OPPPOVNP
dpart with  alcohol()	POLPUPPP
dpart with  aunit	RPOPORIT
dpart with  bread()	NPMTRPPP
dpart with  chatter	ZOOOKPPP
dpart with  cheese(-	PLVPOPPP
dpart with  cured()	PPXPIPPP
dpart with  detail	YLOOMPPP
dpart with  dish-)	PPUPLPPP
dpart with  drink()	OPLPUPPP
dpart with  fat(-	PNSPPPPP
dpart with  food1	UONPOPPP
dpart with  food2	PNSPPPPP
dpart with  food3	OOPPSPPP
dpart with  fruit()	OLVPPPPP
dpart with  grain-)	OOMPUPPP
dpart with  measure	ORMPTNPQ
dpart with  meat()	ROKPTPPP
dpart with  sauce()	OLQPUPPP
dpart with  sauce(-	OMSPRPPP
dpart with  sauce-)	OOLPVPPP
dpart with  soup()	SOMOSPPP
dpart with  unknown3	MNUOQPPP
dpart with  vegetable()	ONYOLPPP
dpart with  vegetable-)	OPIPXPPP
dpart with and a	OPOPPRPP
dpart with and cheese()	PJZPMPPP
dpart with and cured()	MLWPPPPP
dpart with and detail	PLYPMPPP
dpart with and dish-)	PPSPNPPP
dpart with and drink()	RVIPOPPP
dpart with and egg()	PKUPPPPP
dpart with and food2	NRVPLPPP
dpart with and food3	MPXPMPPP
dpart with and grain()	NVNOOPPP
dpart with and milk(-	PMSPPPPP
dpart with and sauce()	OOUPMPPP
dpart with and sauce(-	OJZOOPOO
dpart with and soup()	OMWPMPPP
dpart with and unknown3	KRTPOPPP
dpart with and vegetable()	NQSPNPPP
dpart with and yogurt(-	PMTPPPPP
dpart with comma #exact	OPPPPOKW
dpart with comma #w0	OPOPPRLT
dpart with comma alcohol()	PSMPPPPP
dpart with comma chatter	VPMPNPPP
dpart with comma detail	LQVPNPPP
dpart with comma food3	OOVPNPPP
dpart with comma fruit()	PIXPPPPP
dpart with comma measure	RPNPNPXK
dpart with comma sauce(-	PSOPOPPP
dpart with comma unknown1	SPOPOPPP
dpart with comma unknown2	UPLPPPPP
dpart with comma unknown3	PLUPPPPP
dpart with in and sauce()	OVLPPPPP
dpart with in bread()	PMTPOPPP
dpart with in chatter	VPLPOPPP
dpart with in detail	MOUPOPPP
dpart with in food3	VOKPPPPP
dpart with in sauce()	UONPMPPP
dpart with in soup()	UNNPNPPP
dpart with line dish()	PUKPPPPP
dpart with line grain()	PVKPPPPP
dpart with line sauce()	PJVPPPPP
dpart with on bread()	PLVPOPPP
dpart with on bread(-	PLUPOPPP
dpart with on unknown3	UOLPPPPP
dundefined undefined  #0.05	VMPPPNPP
dundefined undefined  #0/00	PNPPPTOP
dundefined undefined  #01size	NMPPPVPP
dundefined undefined  #02size	ONPPPUOP
dundefined undefined  #exact	TMPPPVLO
dundefined undefined  #unit	PQOOOTMO
dundefined undefined  #w0	RPPPOVNL
dundefined undefined  #w0size	NLPPPWOP
dundefined undefined  #w1	QNPPPUMP
dundefined undefined  #w1size	NOPPPUPP
dundefined undefined  #w2	PQOOOSNQ
dundefined undefined  a	ONPPOUOO
dundefined undefined  aunit	PNOOOVNO
dundefined undefined  bean(-	PUMPPOPP
dundefined undefined  bread(-	QROPPOPP
dundefined undefined  chatter	WTOONLOO
dundefined undefined  cured(-	IZOPOOPP
dundefined undefined  detail	VUMOMMOO
dundefined undefined  dish()	MWOPOOPP
dundefined undefined  dish(-	QUOOONOO
dundefined undefined  dish-)	SOPPOOPP
dundefined undefined  dish--	WMPPMPPP
dundefined undefined  drink(-	TPOOPOPP
dundefined undefined  egg()	MVNPPPPP
dundefined undefined  energy	NKPPOQK]
dundefined undefined  fat()	XIPPPPPP
dundefined undefined  fat(-	NUPPOPPP
dundefined undefined  food1	UROOOMOO
dundefined undefined  food2	RYNOMMOO
dundefined undefined  food3	TVNOMMOO
dundefined undefined  fruit()	OVOOOOOO
dundefined undefined  grain()	OTOOOROO
dundefined undefined  measure	POOONYNO
dundefined undefined  meat()	QUNPOOPP
dundefined undefined  meat(-	QTNPOOPP
dundefined undefined  milk(-	QTNPOOPP
dundefined undefined  potato(-	VLPPPNPP
dundefined undefined  sandwich()	LVPPOOPP
dundefined undefined  sandwich(-	SSOONNPO
dundefined undefined  seller	NYOOOMOO
dundefined undefined  shake()	NTPOPPPP
dundefined undefined  shake(-	MWPPONPP
dundefined undefined  snack(-	LWOPOOPP
dundefined undefined  soup()	KWPPOPPP
dundefined undefined  spice()	VKOPPPPP
dundefined undefined  sugar()	VKPPPPPP
dundefined undefined  sweet()	PSOPOOPP
dundefined undefined  unknown1	XPOOOLOO
dundefined undefined  unknown2	XQOOOMOO
dundefined undefined  unknown3	TSOOOMOO
dundefined undefined  vegetable(-	KXOPOOPP
dundefined undefined and #w0	UPPPPMOP
dundefined undefined colon #00	ROPPPPPP
dundefined undefined colon #03	VOPPPLPP
dundefined undefined colon #04	UOPPOOOP
dundefined undefined colon #05	TOPPOOPO
dundefined undefined colon a	MPPPPTPP
dundefined undefined colon detail	LWNPPPPP
dundefined undefined colon energy	TOPPOOMQ
dundefined undefined colon fruit()	OQPPPPPP
dundefined undefined colon meat()	PTLPPPPP
dundefined undefined colon vegetable()	MUOPPPPP
dundefined undefined comma #04	TOPPPNPP
dundefined undefined comma #exact	XPPPPJPP
dundefined undefined comma #w0	NOPPPUOO
dundefined undefined comma #w1	NOPPPTPP
dundefined undefined comma a	KOPPOWOP
dundefined undefined comma aunit	NOPPPVOP
dundefined undefined comma cereal()	MTOPPPPP
dundefined undefined comma detail	NWNPOPPP
dundefined undefined comma dish()	KXOPPPPP
dundefined undefined comma fish()	NSOPPPPP
dundefined undefined comma measure	ONPPOUPP
dundefined undefined comma sandwich(-	NUOPOOPP
dundefined undefined comma unknown2	XKOPOOPP
dundefined undefined in aunit	UPPPPLPP
dundefined undefined in food2	RRNPOPPP
dundefined undefined in unknown3	UNOPOPPP
dundefined undefined on detail	SRNPOPPP
dundefined undefined on food2	WMOPOPPP
dundefined undefined on sweet()	VNNPOPPP
dundefined undefined on unknown1	UOOOOOOO
dundefined undefined stop #01	LOPPOVOP
dundefined undefined stop #03	KPPPPUPP
dundefined undefined stop #w2	MNPPOWOP
dundefined undefined stop a	NPPPPUPP
dundefined undefined stop aunit	MOPPPVOP
dundefined undefined stop chatter	^HOOOOOO
dundefined undefined stop detail	QUNONOPP
dundefined undefined stop food3	NVNPOOPP
dundefined undefined stop sandwich(-	OVNOOOPP
dundefined undefined stop unknown1	XJPPOOPP
dundefined undefined with a	KPPPPUPP
dundefined undefined with bread(-	OTNPOPPP
dundefined undefined with chatter	XJPPPPPP
dundefined undefined with detail	URMONOPP
dundefined undefined with food1	TOOPPOPP
dundefined undefined with food2	VLOPOPPP
dundefined undefined with sandwich()	TLPPPPPP
dundefined undefined with soup(-	OTOPPOPP
dundefined undefined with spice()	UKPPPPPP
dundefined undefined with unknown3	SROOOOPP
eabsent  true before chatter	UPPPLPPP
eabsent  true undefined chatter	TPOPNPPP
eabsent  true undefined detail	SRJSOPPP
eabsent  true undefined food()	OHRVRPPP
eabsent  true undefined food(-	PNNVNPPP
eabsent  true undefined food-)	MNOOXPPP
eabsent  true undefined measure	OPOPOQVM
eabsent  true undefined unknown3	LONOXPPP
eafter #01 true after detail	RRLPPPPP
eafter #01 true after food()	WRJPNPPP
eafter #01 true after food1	WNPPLPPP
eafter #01 true after food3	TOOPOPPP
eafter #01 true after unknown3	TMPPPPPP
eafter #02 true after #exact	OPPPPLUP
eafter #02 true after food()	YPMOLPPP
eafter #02 true after food(-	OVMPOPPP
eafter #02 true after unknown3	KVOPPPPP
eafter #03 true after food()	TPPPMPPP
eafter #03 true after unknown3	WNNOOPPP
eafter #exact true after #02	WOOPOMOO
eafter #exact true after #exact	ROPPPXIO
eafter #exact true after #unit	OOPPPUNP
eafter #exact true after chatter	PLXPNPPP
eafter #exact true after chatter(-	NZNONOOO
eafter #exact true after detail	LK\\QNPPP
eafter #exact true after detail(-	OZNOMOOO
eafter #exact true after energy	PPPPPPWJ
eafter #exact true after food()	M^NOLOOO
eafter #exact true after food(-	ObJOLOOO
eafter #exact true after food1	OLWPOPPP
eafter #exact true after food2	OLXPMPPP
eafter #exact true after food3	RTNPMPPP
eafter #exact true after measure(-	OVOONPOO
eafter #exact true after unknown1	XMNPNPPP
eafter #exact true after unknown2	NNVPPPPP
eafter #exact true after unknown3	KYPONOOO
eafter #unit true after #02	QOPPPTLP
eafter #unit true after #03	QPPPPRNP
eafter #unit true after #exact	OPPPPNTP
eafter #unit true after a	LPPPPVPP
eafter #unit true after detail	QULPNPPP
eafter #unit true after detail(-	PVLPOPPP
eafter #unit true after food()	M[NOLPOP
eafter #unit true after food(-	POSPOPPP
eafter #unit true after food2	MRTPNPPP
eafter #unit true after food3	VPLPNPPP
eafter #w0 true after detail	VNLPPPPP
eafter #w0 true after food(-	OWMPNPPP
eafter #w0 true after food3	NVLPPPPP
eafter #w0 true after unknown3	YKNOOPPP
eafter #w2 true after unknown3	VMPPMPPP
eafter #x2 true after detail	ONTPPPPP
eafter asize true after #w1	KPPPPPVP
eafter energy true after food()	IYNPPPPP
eafter measure true after #01	LPPPPUOP
eafter measure true after chatter	VONPNPPP
eafter measure true after detail	LOSROPPP
eafter measure true after detail()	OOVPMPPP
eafter measure true after food()	NMWPNPPP
eafter measure true after food3	RTKPOPPP
eafter measure true after measure	JOOPMLdL
eafter measure true after measure()	OOOPNL]K
eafter measure true after unknown3	UMOPPPPP
eafter measure() true after detail	OVKPPPPP
ebefore  false before #03	HUPPPTPP
ebefore  false before #04	JYPPOOPP
ebefore  false before #05	GYPPORPP
ebefore  false before #exact	MNPPPRTP
ebefore  false before #w3	NXPPPLPP
ebefore  false before a	UPPPPKPP
ebefore  false before chatter	MWPONOPP
ebefore  false before chatter()	MSTPOOOO
ebefore  false before chatter(-	PTRONOOO
ebefore  false before detail	QTSOMNOO
ebefore  false before detail(-	NRWONOOO
ebefore  false before food()	NVZNJNNN
ebefore  false before food(-	NRYOMNOO
ebefore  false before food1	NUPPOOPP
ebefore  false before food2	QTPOMOOO
ebefore  false before food3	MUTOMOOO
ebefore  false before measure	NOQOOVOO
ebefore  false before measure()	OMPPPVNP
ebefore  false before measure(-	MRSPOOPP
ebefore  false before milk()	MYOONOPO
ebefore  false before seller	GYSPOOOO
ebefore  false before unknown2	RTNOOOOO
ebefore #01 false before detail(-	PUKPPPPP
ebefore #01 false before food()	MLYPOPPP
ebefore #02 false before detail	MUNPOPPP
ebefore #02 false before food()	QROPOPPP
ebefore #02 false before food(-	OTOPNPPP
ebefore #02 false before food3	NWLPOPPP
ebefore #05 false before unknown3	MUPPOPPP
ebefore #exact false before chatter(-	OWOONOOO
ebefore #exact false before detail	TXFPOPPP
ebefore #exact false before detail()	TNPPOPPP
ebefore #exact false before detail(-	P[JONOOO
ebefore #exact false before food()	OYNONOOO
ebefore #exact false before food(-	O\\JOMOOO
ebefore #exact false before food2	UQKPPPPP
ebefore #exact false before measure	OVPPOKPP
ebefore #exact false before measure(-	PWMPOPOO
ebefore #exact false before unknown2	NUOPOPPP
ebefore #exact false before unknown3	L\\MOOOOO
ebefore #unit false before chatter	WMNPNPPP
ebefore #unit false before detail(-	OXLPNPPP
ebefore #unit false before food()	NVQONPOO
ebefore #unit false before food(-	PXMOMOOO
ebefore #unit false before food2	RSNPNPPP
ebefore #unit false before measure(-	PJWPPPPP
ebefore #unit false before unknown2	WKOPPPPP
ebefore #w1 false before detail	PROPOPPP
ebefore #w1 false before food2	TNPPOPPP
ebefore #w2 false before chatter	SNPPPPPP
ebefore #w2 false before detail	UNOPOPPP
ebefore #w2 false before detail(-	PTMPOPPP
ebefore #w2 false before food()	RTMOOOPO
ebefore #w2 false before food(-	OZJOOPPP
ebefore #w3 false before food()	MTOPPPPP
ebefore a false before chatter(-	OUOOOPPP
ebefore a false before detail(-	PNUPOPPP
ebefore a false before food()	NURONPOO
ebefore a false before food(-	OOTPNPPP
ebefore a false before food3	NVOPOPPP
ebefore aunit false before chatter	TNOPOPPP
ebefore aunit false before detail()	TPNPOPPP
ebefore aunit false before detail(-	OUOONPPP
ebefore aunit false before food()	O]KOMOOO
ebefore aunit false before food(-	OWNOOOOO
ebefore aunit false before food1	ULPPPPPP
ebefore aunit false before unknown2	\\IOPOOPP
ebefore measure false before chatter	NLWPOPPP
ebefore measure false before food2	LVOPOPPP
ename  true after #01	LPPPOJ\\P
ename  true after #02	LPPPMGaP
ename  true after #03	NOPPOQSP
ename  true after #05	GPPPMP\\P
ename  true after #exact	MOOOM<tI
ename  true after #unit	OOOPNCcN
ename  true after #w0	OSMPOLWN
ename  true after detail	LWPPNPPP
ename  true after detail(-	P\\LPIPPP
ename  true after detail--	OONOVOOO
ename  true after energy	OPPPPPXJ
ename  true after food()	O^IPJPPP
ename  true after food(-	P^LPHPPP
ename  true after food-)	NJJO\`OOO
ename  true after food--	OKNOZPOO
ename  true after food1	KSOPTPPP
ename  true after food3	NQNPTPPP
ename  true after measure	NTOPUOKO
ename  true after unknown3	LTNOTPPP
ename  true before #02	NPPPNVOP
ename  true before #exact	OPPPONZK
ename  true before #unit	OPOPOWNO
ename  true before #w0	OPOPSTJR
ename  true before #w2	OPPPPMUP
ename  true before detail	NWJPRPPP
ename  true before detail()	PVMPNPPP
ename  true before detail(-	P[NPHPPP
ename  true before food()	P_GOKPOP
ename  true before food(-	O_KPGPPP
ename  true before food-)	NNNPXPOP
ename  true before food2	PVNPLPPP
ename  true before measure	NPOPLXPO
ename  true before unknown1	UOPPLPPP
ename  true before unknown3	PYMPJPPP
ename  true undefined #0.002	TPOPNPOP
ename  true undefined #0/00	SOOPOKWO
ename  true undefined #0/000	VONPNPOP
ename  true undefined #0/001	UOPPLPOP
ename  true undefined #01	OOPOQIYO
ename  true undefined #01size	OPOPNMWP
ename  true undefined #02	MOPOOLYP
ename  true undefined #02size	PPPPNMVP
ename  true undefined #03	LOPOPL[O
ename  true undefined #04	MOPORNUO
ename  true undefined #05	WOOPOONO
ename  true undefined #exact	QOOOPA]T
ename  true undefined #unit	RNPONH^N
ename  true undefined #w0	NOROKOTT
ename  true undefined #w1	HORONRWQ
ename  true undefined #x2	OOOPNOVP
ename  true undefined #x3	OOPPNPUP
ename  true undefined a	NOOOVOPO
ename  true undefined aunit	NNOONSUP
ename  true undefined chatter	PPPNVONO
ename  true undefined chatter()	TQROKOOO
ename  true undefined chatter(-	PWOOOONO
ename  true undefined chatter--	NOMOXOOO
ename  true undefined detail	MSMOYNNO
ename  true undefined detail()	MUROQOOO
ename  true undefined detail(-	OSOOUNNO
ename  true undefined detail--	NQQOUONO
ename  true undefined food()	OXMMVNMN
ename  true undefined food(-	OUONUNNN
ename  true undefined food-)	LXQNTNNN
ename  true undefined food--	NVSOPNNO
ename  true undefined food1	NOQOWONO
ename  true undefined food2	OQQNUONO
ename  true undefined food3	RSNOSONO
ename  true undefined measure	POPOONVO
ename  true undefined measure()	RSNOUMMN
ename  true undefined measure(-	OVOOOOOO
ename  true undefined measure--	NOOOXOOO
ename  true undefined seller	UKOOSPNO
ename  true undefined seller(-	NZNONOOO
ename  true undefined unknown--	TONPRPOP
ename  true undefined unknown3	QRPPRONN
ename #01 true before #01	PPPPOZGP
ename #01 true before #02	TPPPOSKP
ename #01 true before #02size	PPPPPULP
ename #01 true before #03	OOPPRROP
ename #01 true before #exact	QPPPNUNN
ename #01 true before #unit	RPPPPTKP
ename #01 true before #w0	OPOPPWLP
ename #01 true before chatter(-	PWPPKPPP
ename #01 true before detail	QRUPIPPP
ename #01 true before food()	OXOPKPPP
ename #01 true before food(-	P]KPIPPP
ename #01 true before food2	MNXPNPPP
ename #01 true before measure	QORPVMLO
ename #01 true before measure()	NPPPTPOO
ename #01 true before unknown1	MPPPTPPP
ename #01 true before unknown2	MPOPTPPP
ename #01size true before detail	OPUPLPPP
ename #02 true before #01	OPPPO]FP
ename #02 true before #01size	PPPPPUMP
ename #02 true before #02	UPPPNYDP
ename #02 true before #03	WPPPNQLP
ename #02 true before #exact	PPPPOYIO
ename #02 true before #unit	PPPPPXIP
ename #02 true before #w0	OPRPUQLM
ename #02 true before #w1	TPOPPLQP
ename #02 true before a	NPPPLWPP
ename #02 true before chatter	VPQPKPPP
ename #02 true before detail	VOTOIPPP
ename #02 true before detail()	OULPQPPP
ename #02 true before detail(-	SSPPKPPP
ename #02 true before food()	OVMOOPOP
ename #02 true before food(-	OYMOLPOP
ename #02 true before food-)	NSOOTOOO
ename #02 true before food2	QQMPRPPP
ename #02 true before measure	SNVPTOGO
ename #02 true before seller	MSTPMPPP
ename #02 true before unknown3	MSQPQPPP
ename #02size true before chatter	LPUPPPPP
ename #02size true before detail	PPTPMPPP
ename #03 true before #01	PPPPPSMP
ename #03 true before #05	MPOPWPOO
ename #03 true before #w0	PPPPRUJP
ename #03 true before detail	NLZPNPPP
ename #03 true before detail(-	PWMPLPPP
ename #03 true before food()	PVNPMPPP
ename #03 true before food(-	PUMPOPPP
ename #03 true before measure	ROOPRSLP
ename #03 true before unknown1	WPPPJPPP
ename #05 true before #05	NPPPLWPO
ename #exact true before #01	PPPPOWKP
ename #exact true before #01size	PPPPPULP
ename #exact true before #exact	OOOPNt2O
ename #exact true before #unit	PPNPO\\HP
ename #exact true before #w0	SPPPSMMQ
ename #exact true before #w1	SPPPTMNP
ename #exact true before a	VPPPOLPP
ename #exact true before chatter	IMQO^OOO
ename #exact true before chatter(-	OGMO_OOO
ename #exact true before detail	OIPN_ONO
ename #exact true before detail()	NJLO\`OOO
ename #exact true before detail(-	OKMO\\OOO
ename #exact true before detail--	NNMO[OOO
ename #exact true before food()	MBMMkONO
ename #exact true before food(-	ODIOgOOO
ename #exact true before food-)	MHMNeNNN
ename #exact true before food--	NFMOeOOO
ename #exact true before food1	LNOOZOOO
ename #exact true before food2	LKONaONO
ename #exact true before food3	JLNOaOOO
ename #exact true before measure	OOPO\`KJN
ename #exact true before unknown--	NOOPUPOP
ename #exact true before unknown1	EOPP]PPP
ename #exact true before unknown2	NN[PJPPP
ename #unit true before #01	PPPPPUMP
ename #unit true before #02	PPPPQTLP
ename #unit true before #03	PPPPQTLP
ename #unit true before #05	KPPPWPOP
ename #unit true before #exact	OPPPSTMN
ename #unit true before #unit	OOPPOd?O
ename #unit true before #w1	OPPPOWLP
ename #unit true before #w2	POOPNUOP
ename #unit true before #w3	NNPPUPOP
ename #unit true before a	NPPPOTOP
ename #unit true before aunit	NOOOOWOO
ename #unit true before chatter	PNVPMPPP
ename #unit true before detail	OMXPMPPP
ename #unit true before energy	PPPPPPVK
ename #unit true before food()	RPKOVOOO
ename #unit true before food-)	NPTOPOOO
ename #unit true before food1	WOOPLPPP
ename #unit true before food3	NNYPMPOP
ename #unit true before measure	WOSPNPJO
ename #unit true before unknown1	SSOPLPPP
ename #unit true before unknown2	NOVPOPOP
ename #unit true before unknown3	TJSPPPPP
ename #w0 true before detail	TQMRMPPP
ename #w0 true before food()	OSHPVPPP
ename #w0 true before food(-	PRKPTPPP
ename #w0 true before measure	OPPPQULP
ename #w0 true before unknown3	XKNPPPPP
ename #w1 true before #w1size	PPPPNVMP
ename #w1 true before chatter	UOOPOPPP
ename #w1 true before detail	ROSPLPPP
ename #w1 true before detail(-	PMTPOPPP
ename #w1 true before food()	PLTPRPPP
ename #w1 true before food-)	OOOPTPPP
ename #w1 true before food2	QRTPJPPP
ename #w1 true before measure	TOQPPOMO
ename #w1 true before unknown2	VPLPOPPP
ename #w2 true before #unit	PPPPOUMP
ename #w2 true before #w0	PPPPTQKP
ename #w2 true before #w2	MNOPPVPO
ename #w2 true before aunit	POPPOSOO
ename #w2 true before chatter	VOQPLPPP
ename #w2 true before detail	OSUPIPPP
ename #w2 true before food(-	OPOPSPPP
ename #w2 true before measure	QPOPSNPO
ename #w2 true before unknown2	VPMPOPOP
ename a true before #01	QPPPSOMP
ename a true before #04	VPOPMPOP
ename a true before #exact	OPPPPLXN
ename a true before #unit	OPSPTOLP
ename a true before #w0	OPOPLUTM
ename a true before #w1	SPPPRPLP
ename a true before #w2	MNOPNRUP
ename a true before a	SPPPLQOP
ename a true before chatter	YNNOMOOO
ename a true before detail	ULLOUPPP
ename a true before detail()	LPVPNPPP
ename a true before detail(-	PNSPQPPP
ename a true before energy	PSPPPPQM
ename a true before food()	RNTOOOOO
ename a true before food-)	MQMOYOOO
ename a true before food2	WNMPOPPP
ename a true before measure	QOOOSLUN
ename a true before unknown1	\\OQOGOOO
ename a true before unknown2	ZNOOLOOO
ename a true before unknown3	RLNPVPPP
ename aexact true before food()	PNOPSPPP
ename asize true before chatter	UPOPLPPP
ename asize true before detail	VNOPOPPP
ename aunit true before aunit	MOPPOWOO
ename aunit true before chatter	WNROMOOO
ename aunit true before detail	WOQPJPPP
ename aunit true before detail(-	PMOPUPPP
ename aunit true before food()	SINOYOOO
ename aunit true before food(-	OOOPTPPP
ename aunit true before food-)	POROROOO
ename aunit true before food1	SPPPNPPP
ename aunit true before food2	RMMPVPPP
ename aunit true before unknown1	VOOPMPPP
ename aunit true before unknown2	XOKOPPOO
ename aunit true before unknown3	UNNPPPPP
ename measure true before a	SPPPRLPP
ename measure true before chatter	KONPXPPP
ename measure true before detail	KLNO^OOO
ename measure true before detail(-	PEOP]PPP
ename measure true before detail--	PTMPOPPP
ename measure true before food()	MCLNhOOP
ename measure true before food(-	PDRP\\PPP
ename measure true before food-)	NHMO\`OOO
ename measure true before food2	JMOO]OOO
ename measure true before food3	LNJP^POP
ename measure true before measure	LOOP]OLO
ename measure true before milk(-	PNNPVPOP
ename measure true before milk-)	ONOPUPOP
ename measure true before unknown3	SLRPOPPP
ename measure() true before food()	OTKPQPPP
epart  true after #exact	NPPPPH[P
epart  true after food()	OYTOEPPP
epart  true after food(-	PUOPNPPP
epart  true after food-)	PXQPHPPP
epart  true after food2	PPLPTPPP
epart  true after unknown3	MNWPOPPP
epart  true before #02	MPPPVOOP
epart  true before #exact	NPOPPTMR
epart  true before #unit	QORPPUKO
epart  true before #w0	SPQPRKOP
epart  true before #w1	[POPNMLP
epart  true before a	VPOPQKPP
epart  true before aunit	OPOPPTOP
epart  true before chatter	GNRO[POO
epart  true before detail	KLTPWOOO
epart  true before detail(-	OHVOTPPP
epart  true before food()	MA]NYOOO
epart  true before food(-	OGYOSPOP
epart  true before food-)	OMOOXOOO
epart  true before food2	LLTOXPOO
epart  true before food3	LKXOSPOO
epart  true before measure	MOWOUPJN
epart  true before unknown1	ROOOROOO
epart  true before unknown2	FOPP]PPP
epart  true before unknown3	LMSOVPOP
epart  true undefined #04	WOQONNMO
epart  true undefined #05	UPQPOOOM
epart  true undefined #exact	SPOPODZR
epart  true undefined #unit	MOMOOLSY
epart  true undefined #w0	OOPOPQLU
epart  true undefined #w1	UPPPOPMP
epart  true undefined aunit	SPOPPJUO
epart  true undefined chatter	ZNQOKOOO
epart  true undefined chatter(-	NJ^ONOOO
epart  true undefined detail	UI[PJOOO
epart  true undefined detail()	LLZOPOOO
epart  true undefined detail(-	OE\`OOOOO
epart  true undefined energy	PPPPOPLV
epart  true undefined food()	NCbMUONN
epart  true undefined food(-	OCeOMOOO
epart  true undefined food-)	LLUOXOOO
epart  true undefined food--	OOMOWOOO
epart  true undefined food2	NLZNQOOO
epart  true undefined food3	KL^OOOOO
epart  true undefined measure	MOQORISU
epart  true undefined measure(-	OI[POPPO
epart  true undefined seller	WNOPNPPP
epart  true undefined seller(-	PLVPOPPP
epart  true undefined unknown1	\\OMOJPOO
epart  true undefined unknown2	NOPPTPPP
epart  true undefined unknown3	NG[OTOOO
epart #01 true before #exact	PPPPPRNP
epart #01 true before food()	PLVPNPPP
epart #02 true before food()	OIYPPPPP
epart #02 true before food(-	PHYPOPPP
epart #03 true before food()	OIVPQPPP
epart #exact true before #exact	OPOPPaBO
epart #exact true before #unit	POOPPVLP
epart #exact true before detail	MPOPUPPP
epart #exact true before food()	PMOPVPPP
epart #exact true before unknown3	NOUPOPPP
epart #unit true before #exact	PPOPPVLO
epart #unit true before #unit	PPOPPUMP
epart #unit true before detail(-	PRLPSPPP
epart #w0 true before food()	POUPMPPP
epart a true before food()	OOPPSPPP
epart aunit true before food()	RKPPRPPP
etalk  false before #exact	JPPPPXOP
etalk  false before #w2	OVPPPKPP
etalk  false before chatter	IXPPPPPP
etalk  false before chatter(-	JYPPNPPP
etalk  false before detail	H\\OPNOPP
etalk  false before detail(-	I\\MPOOPP
etalk  false before food()	>iPOLOPP
etalk  false before food(-	CeNOMOPO
etalk  false before food2	IYPPPPPP
etalk  false before food3	ITUPOPPP
etalk  false before measure	ESPPOYPP
etalk  false before measure()	GRPPOYPP
etalk  false before unknown3	E[PPPPPP
etalk  true after food()	PWLPMPPP
etalk  true before #02	UPPPPOLP
etalk  true before #unit	OPPPPPVK
etalk  true before #w0	NPPPPPNU
etalk  true before a	TOOONLUO
etalk  true before aunit	SPPPPQKQ
etalk  true before chatter	]ONSFPOO
etalk  true before detail	YNNRJPPP
etalk  true before food()	SI\\RHPOO
etalk  true before food2	YNOOLPPP
etalk  true before food3	POSQMPPP
etalk  true before measure	XPOPNNNO
etalk  true before unknown1	VONPNPPP
etalk  true before unknown2	XNMONPPP
etalk  true before unknown3	WONOOPOO
etalk  true undefined #0/00	ONNOOPYO
etalk  true undefined #00	UNOPOOPO
etalk  true undefined #01size	NPPPPTOP
etalk  true undefined #03	UNOOOMSP
etalk  true undefined #04	WMQONMSO
etalk  true undefined #05	UMOONNOV
etalk  true undefined #exact	UOOOORIT
etalk  true undefined #unit	NNOOOSUO
etalk  true undefined #w0	MONOOPWS
etalk  true undefined #w1	IOOOOUWO
etalk  true undefined #w2	NJOOOUXO
etalk  true undefined #w3	OMOOOSVO
etalk  true undefined a	TOOOOQPO
etalk  true undefined aunit	NNOOORUP
etalk  true undefined chatter	bKLTJMNN
etalk  true undefined chatter()	WLOPPOPP
etalk  true undefined chatter(-	TMQPOOOP
etalk  true undefined detail	YPPPKNOO
etalk  true undefined detail()	VMOPOOPP
etalk  true undefined detail(-	QMWRMOOO
etalk  true undefined energy	QNOOOMLZ
etalk  true undefined food()	XQTTFMNN
etalk  true undefined food(-	QOWRKNOO
etalk  true undefined food-)	[NQSEOPP
etalk  true undefined food--	VNPPLPPP
etalk  true undefined food1	^MPNMMNN
etalk  true undefined food2	_KORJNNO
etalk  true undefined food3	^LQPJNNN
etalk  true undefined measure	ZONOMKSP
etalk  true undefined measure()	WNOPONQO
etalk  true undefined seller	WOOOOOOO
etalk  true undefined unknown1	\\NQNMMNN
etalk  true undefined unknown2	_LOPLMNN
etalk  true undefined unknown3	_CUQMNNN
etalk #01 true after food()	NUJSPPPP
etalk #01 true after measure	IPPPOPYP
etalk #01 true before chatter	UOOPMPPP
etalk #01 true before detail	RPOPPPPP
etalk #01 true before food()	TPNOOPPP
etalk #02 true after #02	VPPPPPIP
etalk #02 true after #exact	OPPPPKVP
etalk #02 true after food()	RNTMOPPP
etalk #02 true before #01	SPPPPRLP
etalk #02 true before #w1	SPPPPPMP
etalk #02 true before a	TPPPPMOP
etalk #02 true before aunit	TPPPPLPP
etalk #02 true before detail	WONONPOP
etalk #02 true before detail(-	PLTPPPPP
etalk #02 true before food()	WJVNMPOP
etalk #02 true before food(-	UMQNPPPP
etalk #02 true before food-)	VPOPLPPP
etalk #02 true before food2	XMPOMPPP
etalk #02 true before measure	UOSPOOKP
etalk #02 true before unknown3	XOLOOPOP
etalk #03 true before food()	XOOLPPPP
etalk #04 true after measure	JPPPPPVP
etalk #exact false before detail	QTNPMPPP
etalk #exact false before detail(-	PTOPNPPP
etalk #exact false before food()	OXNOKPPP
etalk #exact false before food(-	OVLPPPPP
etalk #exact true after chatter	JPQVOPPP
etalk #exact true after detail	KPUQOPPP
etalk #exact true after food()	JOL\`LPPP
etalk #exact true after food(-	PKSSPPPP
etalk #exact true after food1	KPRTPPPP
etalk #exact true after food2	MPOUPPPP
etalk #exact true before a	XPPPPJOP
etalk #exact true before aunit	WPPPPNLO
etalk #exact true before chatter	TONRMPOP
etalk #exact true before detail	MMZOMPPP
etalk #exact true before detail()	OQRPOPPP
etalk #exact true before detail(-	OJZPNPPP
etalk #exact true before food()	PF\`QKPOP
etalk #exact true before food(-	QJXPNPPP
etalk #exact true before food1	VOPPLPPP
etalk #exact true before food2	SMVOLPOP
etalk #exact true before food3	LLZPOPPP
etalk #exact true before measure	[POPNNJP
etalk #exact true before unknown2	JPWPPPPP
etalk #exact true before unknown3	KPVPPPPP
etalk #unit false before detail	WJPPOPPP
etalk #unit false before detail(-	PVLPNPPP
etalk #unit false before food()	OWNOOPPP
etalk #unit false before food(-	OXLONPPP
etalk #unit false before measure	MPPPOUOP
etalk #unit true after #02	UPPPPPKP
etalk #unit true after detail	VPKPOPPP
etalk #unit true before #unit	WPPPPPIP
etalk #unit true before #w1	RPPPPSKP
etalk #unit true before aunit	MPPPPVKR
etalk #unit true before chatter	UOQNNPPP
etalk #unit true before food()	WOOPLPPP
etalk #unit true before food(-	UQKPPPPP
etalk #unit true before food-)	UPPPLPPP
etalk #unit true before measure	XPOPORIO
etalk #w0 true after #w0	VPPPPPJP
etalk #w0 true after detail	TPNPOPPP
etalk #w0 true after food()	RPKSOPPP
etalk #w0 true before #w0	RPPPPMSO
etalk #w0 true before aunit	PPPPPKVP
etalk #w0 true before food()	KQRSOPPP
etalk #w1 false before food()	MVNPPPPP
etalk #w1 true after measure	KPPPPOVP
etalk #w1 true before food()	TJTOOPPP
etalk #w1 true before measure	VPPPOPMO
etalk #w2 false before detail(-	OUNPNPPP
etalk #w2 false before food()	MYNONPPP
etalk #w2 false before food(-	OUPPMPPP
etalk #w2 false before measure	MNOPOYOP
etalk #w2 true before #w1	TPPPPPMP
etalk #w2 true before #w2	WPPPPPIP
etalk #w2 true before a	RPPPPNPP
etalk #w2 true before chatter	VOOONPPP
etalk #w2 true before detail	LPRTOPPP
etalk #w2 true before food()	VPNNOPPP
etalk #w2 true before measure	YPOPONLP
etalk #w3 true before measure	UPOPOPMP
etalk a false before a	WPPPPIPP
etalk a false before food()	G\\POOPPP
etalk a true after measure	GPPPPOZP
etalk a true before #01	UPPPPPKP
etalk a true before #02	TPPPPPMP
etalk a true before #unit	UPPPPRLN
etalk a true before #w0	LOOPPURO
etalk a true before #w2	VPPPPQIP
etalk a true before #w3	VOOOOSLO
etalk a true before asize	LPPPPOVP
etalk a true before aunit	SPPPPNPP
etalk a true before chatter	_ONLKOOO
etalk a true before detail	UNROMPOO
etalk a true before detail()	XKPPNPOP
etalk a true before detail(-	MQWOMPPP
etalk a true before food()	^ISMJOOO
etalk a true before food(-	TKTPNPPP
etalk a true before food-)	YNOPKPPP
etalk a true before food1	VOOONPOP
etalk a true before food2	]MLOMPOP
etalk a true before food3	YNMONPOP
etalk a true before measure	UPNPNNSO
etalk a true before seller	TOOPPPPP
etalk a true before unknown1	UPOONPOP
etalk a true before unknown2	ZOMONOOO
etalk a true before unknown3	[LMOOPOP
etalk asize true before measure	XPPPOOLO
etalk aunit false before detail(-	PUMPOPPP
etalk aunit false before food()	I^MMOPPP
etalk aunit false before food(-	NVNPNPPP
etalk aunit false before measure	MOOONXOP
etalk aunit true before #w1	WPPPPPIP
etalk aunit true before #w2	RPOPPTKP
etalk aunit true before a	MPPPPUOP
etalk aunit true before chatter	TORNMPPP
etalk aunit true before energy	MPPPPPVM
etalk aunit true before food()	WLPOOPPP
etalk aunit true before food(-	OQROOPPP
etalk aunit true before food-)	UOPPLPPP
etalk aunit true before food2	[LPOKPPP
etalk aunit true before food3	TNPPOPPP
etalk aunit true before measure	]POPNOHP
etalk aunit true before unknown2	XOMPNPOP
etalk aunit true before unknown3	XKOOOPPP
etalk measure true after #w1	TPPPPPMP
etalk measure true after food()	RSKRNPPP
etalk measure true before detail	NNUPOPPP
etalk measure true before food()	MMXPNPPP
etalk measure true before food(-	QLUPOPPP
etalk measure true before food2	KPVPPPPP
eundefined  true undefined #0/000	TNPPPOPP
eundefined  true undefined #exact	QNPPPSOP
eundefined  true undefined aunit	NMPPPWPP
eundefined  true undefined detail	RSOPOOPP
eundefined  true undefined energy	NKPPOSMX
eundefined  true undefined food()	RVMOONOO
eundefined  true undefined food3	PUOPONPP
eundefined  true undefined seller	QTPPOMPO
ewhole  true undefined #02	SPPPPJSP
ewhole  true undefined #exact	WPPPPJPP
ewhole  true undefined #w0	NOOPOPVO
ewhole  true undefined chatter	[MMOMPOO
ewhole  true undefined detail	XNJPOPPP
ewhole  true undefined food2	XMOPMPPP
ewhole  true undefined food3	XLOPNPPP
ewhole  true undefined measure	OPPPNPI\\
ewhole  true undefined measure()	OPPPNOKY
ewhole  true undefined unknown3	[GOPPPPP
f  false #0.002	VOOPNPOP
f  false #0.003	VPOONPOP
f  false #0.004	UPOPMPPP
f  false #0/00	OOPOMPTR
f  false #0/000	VOOPNPOP
f  false #01	POPOOOTP
f  false #01size	OPPPMOVP
f  false #02size	OPOPMPUP
f  false #05	SNPORQQL
f  false #exact	QONONKYR
f  false #unit	ONPOMOXQ
f  false #w0	OOOOPKUU
f  false #w0size	ROOONMVO
f  false #w1	VOPOOJUP
f  false #w2	TNOOQNSO
f  false #w2size	NPOPPNVP
f  false #w3	TNNNQNTO
f  false #w5	YOOOOONO
f  false #x1	ONOPNPWP
f  false #x2	NOOONOXO
f  false #x3	OOPPNPVP
f  false a	UOOOSJRO
f  false aunit	POOONNUR
f  false chatter	XLNOUNMN
f  false chatter()	UPMOQOOO
f  false chatter(-	QMQQSONO
f  false chatter--	NNQOYNNN
f  false detail	UJTQSNMN
f  false detail()	ONSOUONO
f  false detail(-	NHUQXONO
f  false detail--	NMOO[ONO
f  false energy	POPOOOXK
f  false food()	REQR^NMN
f  false food(-	PHTPXONO
f  false food-)	OOMMbMLM
f  false food--	NOPN[NMN
f  false food1	UKOOWOMN
f  false food2	TKOPZNLN
f  false food3	RNPOXNMN
f  false measure	RNONWKSO
f  false measure()	SNMNUJSQ
f  false measure(-	QLQOVONO
f  false measure-)	PONPVOOP
f  false measure--	NNMO[ONO
f  false milk(-	PLNPYPOP
f  false milk-)	OMOOWOOO
f  false seller	ZMOOOONO
f  false seller()	XOOOLOOO
f  false unknown1	VNPNSNMN
f  false unknown2	TMOOWOMN
f  false unknown3	UJPQWNMN
f  true #0.05	VMPPPNPP
f  true #0/00	PNPPPTOP
f  true #0/000	WKPPPNPP
f  true #0/002	ZIPPPNPP
f  true #01size	NMPPPVPP
f  true #02size	ONPPPUOP
f  true #04	SNPPOSOO
f  true #05	TMPOOMOU
f  true #exact	VNPPPSKO
f  true #unit	QOOOOVMO
f  true #w0	RQPPOTNL
f  true #w0size	NLPPPWOP
f  true #w1	QNPPPUMP
f  true #w1size	NOPPPUPP
f  true #w2	PPOOOTNQ
f  true #w3	OKPOOYOO
f  true a	NNPPOVOO
f  true aunit	PNOOOWNO
f  true chatter	[OOONLOO
f  true detail	XPNONNOO
f  true detail(-	VTLONMPO
f  true energy	NKPPOQK]
f  true food()	XWLNMMOO
f  true food(-	TVNPNLOO
f  true food-)	WNPPNOPP
f  true food--	VNPPLPPP
f  true food1	RTOPOMOO
f  true food2	TUOONMPO
f  true food3	VRNONNOO
f  true measure	VPOONPNO
f  true measure()	TOPPONPP
f  true milk()	MVPPPNPP
f  true seller()	H[PPPNPP
f  true unknown2	WPOOOMOO
f  true unknown3	TSOOOMOO
f and false #01	MOOPOURO
f and false #02	NOOOOUPO
f and false #04	NOPPNVPP
f and false #exact	OONPOYMO
f and false #unit	OONONZON
f and false #w0	NONPNXMR
f and false #w1	LRPPOSQP
f and false #w2	MNOONVTO
f and false a	QOOOMTPO
f and false asize	OOPPOUOP
f and false aunit	TNOONVNO
f and false chatter	WPQOMOOO
f and false detail	RQNOTOOO
f and false food-)	PPQOVNNO
f and false food--	OMNOZOOO
f and false food2	NMWOROOO
f and false measure(-	OQSOOOOO
f and false unknown1	WNOONOOO
f and false unknown3	QOTOOOOO
f and true #w0	UPPPPMOP
f and true food()	XMMOOPPP
f and true food-)	TOPPNPPP
f colon false #01	RPOPSMQO
f colon false #02	QPOPOOSP
f colon false #04	ROOOUMOP
f colon false #exact	NPOPQKVQ
f colon false #w0	OPRPPOLT
f colon false chatter	UOROLPOP
f colon false chatter(-	PLVPNPPP
f colon false detail	OLVOROOO
f colon false detail(-	PJZPMPPP
f colon false energy	PPOPPPYI
f colon false food()	OI[OQOOO
f colon false food(-	OJVOSPOP
f colon false food3	ONSOSPOO
f colon false measure	WPPPMNOP
f colon false measure(-	PLVPOPPP
f colon false seller	LOOPVPPP
f colon false unknown3	PMWPNPPP
f colon true #00	ROPPPPPP
f colon true #03	VOPPPLPP
f colon true #04	UOPPOOOP
f colon true #05	TOPPOOPO
f colon true a	MPPPPTPP
f colon true detail	MUOPPPPP
f colon true energy	TOPPOOMQ
f colon true food()	NZJOOPPP
f colon true food(-	PVLPOPPP
f comma false #0/00	MONOOTQR
f comma false #02	KPOPOOVS
f comma false #05	YPNONOON
f comma false #exact	MOOOOSSR
f comma false #unit	PNOOOMVR
f comma false #w0	OOOOOOQT
f comma false #w1	VOOOQNNO
f comma false aunit	QOOONMVQ
f comma false chatter	YLTNONNN
f comma false chatter(-	NVTONOOO
f comma false detail	QLWORONN
f comma false detail()	NNTOTOOO
f comma false detail(-	PTSONOOO
f comma false energy	PPPPOPUM
f comma false food()	PRXNNNNN
f comma false food(-	OUUOLOOO
f comma false food1	VMQOPOOO
f comma false food2	RMUOQOOO
f comma false food3	NOUOSOOO
f comma false measure(-	OUROLOOO
f comma false seller	UOOPOPPP
f comma false seller(-	OXOONOOO
f comma false unknown1	ROPOROOO
f comma false unknown2	UNVOLOOO
f comma false unknown3	QTTOLOOO
f comma true #04	TOPPPNPP
f comma true #exact	XPPPPJPP
f comma true #w0	NOPPPUOO
f comma true #w1	NOPPPTPP
f comma true a	KOPPOWOP
f comma true aunit	NOPPPVOP
f comma true chatter	WNOOOOOO
f comma true food()	OYLOOOOO
f comma true food(-	QWLOOOPO
f comma true food2	TNPPOPPP
f comma true unknown1	UNPPOOPP
f comma true unknown3	ULPPPPPP
f line false #02	YOOOONMO
f line false #exact	OOPPPYKO
f line false chatter(-	NXQOMOOO
f line false detail	QTOPMPPP
f line false detail()	OVOPNPPP
f line false detail(-	OYOOMOOO
f line false food()	N[OOKOOO
f line false food(-	O\\NOLOOO
f line false food3	STNPLPPP
f line false measure	ROOPOTNO
f line false seller(-	OUOPOOOO
f line false unknown3	OYNONOOO
f line true food()	NUMPPPPP
f stop false #01	PPPPSMOR
f stop false chatter	ZLROLOOO
f stop false chatter(-	OZNOLPOO
f stop false detail(-	NXOONOOO
f stop false food()	PWNONOOO
f stop false food(-	OYOOMOOO
f stop false food3	[OKONOOO
f stop false measure	ROQPNNMU
f stop false seller(-	OUOPOPOP
f stop false unknown2	SNUOMPOO
f stop false unknown3	PWMONPOO
f stop true #01	LOPPOVOP
f stop true #03	KPPPPUPP
f stop true #w2	MNPPOWOP
f stop true a	NPPPPUPP
f stop true aunit	MOPPPVOP
f stop true chatter	YMOOOOOO
f stop true detail	TPOPOOPP
f stop true food()	PTNOOOPP
f stop true food2	WMOPOOPP
f stop true unknown2	WNOPOOPP
f with false #01	NOOPOXMP
f with false #02	TONOOTLO
f with false #03	TOOOOTLO
f with false #exact	NOOOO]JO
f with false #unit	TNNOO\\IN
f with false #w1	POOPOTNP
f with false #w2	OMPOOUQO
f with false a	VOOOQNOO
f with false aunit	TNNOPUMO
f with false chatter	YLTNONNN
f with false detail	NRVNQNOO
f with false detail()	ROWOLOOO
f with false detail(-	NRXONNOO
f with false food()	QO[MOMNN
f with false food(-	NQYNNNON
f with false food-)	MPROWNOO
f with false food1	SPTONOOO
f with false food2	TOVNNNNN
f with false food3	SOXOLOOO
f with false measure	YMSOLPMN
f with false measure(-	OMWOPOOO
f with false seller	XNQOMOOO
f with false unknown1	XQNONOOO
f with false unknown2	UMSOOOOO
f with false unknown3	WMUNLOOO
f with true chatter	XNOONOOO
f with true detail	[MLPNOPP
f with true detail(-	SRMPPOPP
f with true food()	YTIONOOO
f with true food(-	LZKPPPPP
f with true food1	VOOOOOOO
f with true food2	UQMOOOPP
f with true food3	VOMPPPPP
f with true measure	UPPPPONP
f with true unknown1	VOOOOOOO
f with true unknown2	WOOOOOOO
f with true unknown3	]LMONOOO
f#0/00  true unknown3	VJPPPPPP
f#01  false chatter	PKVPOPPP
f#01  false food()	NPVONPPP
f#01  false food(-	OWNONPPP
f#01  false food2	OUMPOPPP
f#01  false food3	RTKPPPPP
f#01  false unknown2	MUOPOPPP
f#01  false unknown3	NWMPOPPP
f#01  true detail	KUPPPPPP
f#02  false food()	PKXONPPP
f#02  false food3	NOVPNPPP
f#02  true chatter	KUPPPPPP
f#02  true detail	IWPPPPPP
f#02  true detail()	JVPPPPPP
f#02  true food()	NWNOOOOO
f#02  true unknown2	KUPPPPPP
f#02  true unknown3	KUPPPPPP
f#03  false food()	ONUPOPPP
f#03  true detail	JWOPPPPP
f#03  true unknown3	KVPPPPPP
f#04  true chatter	ULPPNPPP
f#05  false unknown3	MUPPOPPP
f#exact  false detail()	TNPPOPPP
f#exact  false detail(-	ORSONOOO
f#exact  false food()	OTTOMOOO
f#exact  false food(-	OQSPNPPP
f#exact  false measure	OPSPOQOP
f#exact  false unknown2	ULOPPPPP
f#exact  false unknown3	KVSOOOOO
f#exact  true #02	LOPPPTPP
f#exact  true chatter	LTPPPPPP
f#exact  true detail	MYMPOOPP
f#exact  true detail(-	J[NPOOPP
f#exact  true food()	M]JPOOPP
f#exact  true food(-	LUQPOPPP
f#exact  true food2	IZOPOPPP
f#exact  true food3	KXOPOPPP
f#exact  true measure	NNOOOWOO
f#exact  true measure(-	OROPPPPP
f#exact comma true food()	ULPPPPPP
f#unit  false chatter()	OOWOOOOO
f#unit  false detail	QRSOLPPO
f#unit  false food()	OQVOMOOO
f#unit  false food1	MQTPOPPP
f#unit  false food2	NPUPNPPP
f#unit  false measure	PRRPPLPP
f#unit  false unknown3	IYOPOPPP
f#unit  true a	UPPPPKPP
f#unit  true detail(-	PSNPOPPP
f#unit  true food()	H]MPOOPP
f#unit  true food(-	OVNPOOPP
f#unit  true food3	JURPOPPP
f#unit  true measure	PUNPONPP
f#unit  true seller	JWPPPPPP
f#w0  false a	WPPPPIPP
f#w0  false detail(-	PWJPOPPP
f#w0  false food()	NQVOMPPP
f#w0  true food1	UKPPPPPP
f#w0  true unknown3	LTPPOPPP
f#w1  false food()	LYNOOPPP
f#w1  true detail()	VLPPPPPP
f#w1  true food()	MVOPOOPP
f#w1  true food(-	LWNPPPPP
f#w1  true measure	LOPPPUPP
f#w1  true unknown2	SNPPPPPP
f#w2  false chatter	MVOOOPPP
f#w2  false food2	WLNPOPPP
f#w2  false food3	MNVPOPPP
f#w2  false unknown3	VLPPOPPP
f#w2  true food()	MWMPOPPP
f#w2  true food(-	JXOPOPPP
f#w2  true unknown2	RPPPPPPP
f#w3  true chatter	KUPPPPPP
f#w3  true measure	MOPPPTPP
fa  false chatter(-	NVNPNPPP
fa  false detail	OQRPOPPP
fa  false detail(-	OZLONOOO
fa  false food()	JcIOLPOO
fa  false food(-	O\\IOMPOP
fa  false food3	MTQPOPPP
fa  false measure	MOOPOWOP
fa  false unknown3	MWNPOPPP
fa  true #w2	OVPPPKPP
fa  true chatter(-	LXOPOOPP
fa  true detail	TPNPOPPP
fa  true detail(-	MWMPOPPP
fa  true food()	I]NPNPPP
fa  true food(-	OWMPNOPP
fa  true food1	TLPPPPPP
fa  true measure	EQPPO\\PP
fa  true measure()	IOPPOYPP
fasize  false food()	NPTOOPPP
fasize  false food(-	PTMPOPPP
faunit  false detail	UQNPNPPP
faunit  false detail(-	OZNOLOOO
faunit  false food()	LXROMOOO
faunit  false food(-	NWQOMOOO
faunit  false food2	OVMPOPPP
faunit  false measure	NTMPPROP
faunit  false unknown2	\\KMOOOOO
faunit  false unknown3	LWOPOPPP
faunit  true #02	OVPPPLPP
faunit  true detail()	OSOPPPPP
faunit  true detail(-	MVNPPPPP
faunit  true food()	PVNONOPP
faunit  true food(-	OUOPOOPP
faunit  true food2	SNPPPPPP
faunit  true unknown3	ULPPPPPP
faunit comma true detail	UKPPPPPP
faunit with true food()	OHXPPPPP
fmeasure  false food()	MUQONPPP
fmeasure  false measure	PNPPPWMO
fmeasure  false measure()	POPPOUNO
fmeasure  true chatter	JVPPPPPP
fmeasure  true detail	LWOPOPPP
fmeasure  true detail()	LVPPOPPP
fmeasure  true food()	I]MPOPPP
fmeasure  true measure()	OOPPPSOP
fmeasure  true unknown3	JVPPPPPP
fmeasure()  true food()	MTOPPPPP
g#0/04 name 	POMPTPPP
g#01 name 	HPPPYPOP
g#02 name 	LHOP]PPP
g#03 name 	HMRP]PNP
g#04 name 	JINP_PPP
g#05 name 	JLOP\\PPP
g#unitcup name 	PNOPSPPP
g#w0half name 	OMOPWNOP
g#w2 name 	FLOPaPPP
g#w3 name 	LLOPZPPP
g196 name 	PMLPWPPP
g7up name 	NNPPTPPP
g^ part 	NNQPWNQO
g^ part and	PKXPNPPP
g^ undefined 	a_FJEXGL
g^ undefined and	aQJNKNNN
g^ undefined colon	ZZGNMPLO
g^ undefined comma	V^GMKTKN
g^ undefined in	aRKOMJNO
g^ undefined line	TVLONNNQ
g^ undefined on	]TINLRMN
g^ undefined stop	T]IMJWLL
g^ undefined with	\\VHMKTMN
gactivia name 	PONPTPPP
gadobo name 	QRKPRPPP
gadobo name with	PKOPVPPP
gaffogato name comma	OLUPOQPP
gaffogato part 	PNVPLPPP
gair fried name 	LOPPUPPP
gair name 	MQMPVPPP
galbap name 	XPNPNPMP
galbap name in	VOMPNPPP
galmond name 	RKPOQRRO
galmond part 	OQNPRNRP
galoo name 	PPNPSQNP
gamericano name 	SUPQHOPP
gamericano name and	VMNROMPP
gamericano name with	TTIPOPPP
gamti name 	RTPPJPPP
ganmitsu name with	OLUPPPPP
ganmitsu part 	NOXPKPPP
ganna name 	PWPPIPPP
ganpan name 	PRTPKPOP
gapple name 	VRMONOPO
gapple name and	SSOPNNPP
gapple name colon	OPLPTORP
gapple name comma	SNOPPQOP
gapple name on	WNOPONPP
gapple name with	SVKPNOPP
gapple part and	NOUPOPPP
gapplesauce name 	PTPPMRNP
gapricot name 	SNNOXPJP
garepa name 	SPOPNQNR
garepa name with	NKXPOPPP
garla name 	OPPPUPLP
gasahi name 	KPJP\\POP
gasparagus name 	RXNPLONP
gasparagus part 	KPPPVPPP
gavalakki name with	PMSPPPPP
gavocado name 	NULPNOTP
gavocado name and	PUMPOMSP
gavocado name comma	NNSPPRPP
gavocado name on	NOMPTROP
gavocado name with	OZHPOQPP
gbaby part 	PKUPPTMP
gbacon name 	ONMPVORP
gbacon name and	RQOPQNPP
gbagel name 	YSQNHMPP
gbagel name and	MVOPLRPP
gbagel name colon	OPRPOMRP
gbagel name comma	TNQPMPPP
gbagel name madewith	PNRPOQPP
gbagel name on	TOOPNPPP
gbagel name with	RTMPNPPP
gbagel part on	MKUPPSPP
gbagel part with	PVJPOPPP
gbaguette name 	WRMRJPQN
gbailey name 	PQSPKORP
gbailey part 	SPMPPPMS
gbajji name 	QNQPOMTP
gbakar name 	QQSPKPPP
gbake part 	PPUPKPMS
gbaked name 	INNPZPQP
gball name 	NTQPNPOO
gball part 	QMUPMPPP
gbanana name 	VUKOLOPO
gbanana name and	TTNOJQPP
gbanana name comma	SQPPLQOP
gbanana name line	QULPONPP
gbandeja name 	NOPPTPPP
gbandung part 	PPLPTPNR
gbao name 	SPTPKSLP
gbao name and	PUPPKPPP
gbar name 	ULYOIQNN
gbar name with	OKNPWPPP
gbar part 	SOKPWOOP
gbarebell name 	RKSPROOP
gbarebell part 	WPNPPOMP
gbarra name and	PVPPJPPP
gbasil name 	OVOPLPPP
gbaskinrobbin name 	IPQPVPPP
gbaskinrobbin part 	IPOPXPPP
gbath name 	QTPPLPPP
gbath name with	PVJPPPPP
gbaumkuchen name 	RPPPMOSP
gbean name 	LQNPVPNR
gbean name and	SOMORPOP
gbean name comma	LQOOWNQO
gbear name 	OPPPNOTP
gbeef name 	MKOPYNRP
gbeef name and	PGNP\\PPP
gbeef name with	OPJPWPPP
gbeef part 	MPMPWPPP
gbeehoon name 	TTMPLPPP
gbeet name comma	PSKPSPPP
gbelly name and	PLPPTPPP
gbelvita name 	PNOPNMWP
gben name 	LOPPVPPP
gbento name 	RLVQLPPP
gbento name with	PLTPPPPP
gbento part and	PJVPPTNO
gberry part 	POVPLPPP
gbhaat name 	TTKPMPPP
gbhaji name 	QQROLQOP
gbhaji name comma	PNMPVPPP
gbhakri name 	OTOPNKUP
gbhel name 	PPTPOPMP
gbhurji name 	PNRPOTMP
gbhurji name with	PTLPPPPP
gbhurji part 	PNUPNPPP
gbibimbap name 	TLRSLOPP
gbibimbap name comma	VPMPMPPP
gbibimbap name with	OJWPOQPP
gbibimbap part 	SOUPIPPP
gbingo name 	IPPPXPPP
gbircher part comma	PLUPPPPP
gbiryani name 	MPXQGOUO
gbiryani name with	QVKOPPPP
gbiryani part 	TOSPJPLT
gbiryani part and	NLVPPPPP
gbiscuit name comma	LRNPPPTP
gbiscuit name stop	NTOPOROP
gbite name 	PMUPNSMP
gblack name 	NOMPVPPP
gblizzard name 	PPSPJPSP
gblt name on	PLUPOPPP
gblt name with	SMRPPPPP
gblue name 	MPPPTPPP
gblueberry name 	UTMPNPMP
gboat name 	PJPPVPPP
gbob name 	OOMPVOOP
gbodega part 	POXPKPPP
gbokkeum name 	PUNPMPPP
gbol name 	LMTPSPPP
gbolognese name 	OUMPOPPP
gbolognese part 	PKTPPRNP
gbolognese part line	PJVPPPPP
gbone name in	OOMPUPPP
gboost name 	NOPPSPPP
gbournvita name with	PJVPPPPP
gbowl name 	TI\`QCRNO
gbowl name colon	WKRPMSMP
gbowl name comma	QOQPMOTO
gbowl name with	PE^PPOPP
gbowl part 	NFURVOQP
gbowl part and	OLVPOQPP
gbowl part colon	PJVPPPPP
gbowl part comma	SC]POPOO
gbowl part line	PIXPOPPP
gbox name 	QNTPQMOP
gbraised name 	ONPPSPPP
gbran name 	PWMPMOOP
gbratwurst name in	LSMPPTPP
gbread name 	NXOONOOP
gbread name madewith	NOUPOPPP
gbread name with	PQKPTPPP
gbreakfast name 	MNSPRPPP
gbreakfast part 	PPUPLPPP
gbreast name and	LVNPPPPP
gbreast name comma	PTKORQPP
gbreast part comma	ORLTOPPP
gbritannia name colon	NPOPXPMO
gbroccoli name 	LUNQNPRP
gbroccoli name and	PUOPLPPP
gbroccoli name with	PUJPQPPP
gbroth part and	OMTPPPPP
gbrown name with	PTMPPPPP
gbrowny name 	WQQOKNPO
gbrowny name comma	WPOPNNNP
gbrowny name with	PTJPRPPP
gbruschetta name comma	PNTPNPPP
gbuchu name 	PUPPKPPP
gbuckwheat part 	PUNPLOQP
gbuddha name 	EPPP[PPP
gbuldak name 	SMNMYNMP
gbulgur name 	LVQPMPPP
gbun name 	UUJOMOQP
gbun name comma	NQRPWNMM
gbun name with	OLVPPPPP
gbun part 	PPKPUPPP
gburger name 	SOSSKMPP
gburger name and	SUNPKPPP
gburger name on	WPPPMMPP
gburger name with	QKVPOPPP
gburger part in	LNTPOTPP
gburrata name 	OVNPLNRP
gburrata name with	PVLPOPPP
gburrito name 	VOPQLPPO
gburrito name with	PGUPTQOP
gburrito part 	POTRLPPP
gbutter name 	RTJOSQKQ
gbutter name and	JVNPROQP
gbutter name on	NOLPSTPP
gbutter name with	OSLPRPPP
gbuttered name 	PNPPRPPP
gbuttermilk name 	RPTPKPPP
gc name 	NNPPSPQP
gcabbage name 	MVLOMSRP
gcabbage name comma	LPVPMPPP
gcabbage name with	PMOPTPPP
gcadbury name 	SNNPRPPP
gcaesar name 	PMOPTRNP
gcaf name 	MNPPVPPP
gcake name 	XMQNMLTO
gcake name comma	SRJPTNPO
gcake name madewith	POSPOPPP
gcalamari name 	QUOPLOPP
gcandy name 	PMNPUPPP
gcane name 	OOOPUPNP
gcanele name and	JSPPPSPP
gcanned name 	PMPPTPPP
gcantaloupe name 	SUOOKRNP
gcap name 	UPRONQKP
gcappuccino name 	VOQPLPOP
gcappuccino name with	UKQPPPPP
gcappuccino part 	JPRPUPPP
gcaprese name 	ONVPMPPP
gcaramel name 	LKMP\\PQP
gcarbonara name 	ORPPNORP
gcarbonara part comma	PMTPPPPP
gcarrot name 	UOKOTRMP
gcarrot name comma	OQIPWPPP
gcarrot name with or	MPPPTPPP
gcarvery name with	PJVPPPPP
gcashew name 	XMLOOPSP
gcashew name comma	UPPPOONP
gcasserole name madewith	NMRPSPPP
gcasserole name with	PJTPRPPP
gcauliflower name 	SLMPTPQP
gcauliflower part comma	NPVPMPPP
gccd name 	NNPPTPPP
gcelery name 	MSMRQPPP
gcelery name with	LWMPOPPP
gcelsius part 	QPMPTPOP
gcemita part 	OPLPUPNR
gcereal name with	RSJPQPPP
gcereal part 	PQIRUPPP
gcevich name 	PPUPKRNP
gcevich part 	UPNPNPPP
gcha name with	UIQPPPPP
gchaat name 	SJUPNRNP
gchai name 	SPTPJQOP
gcham part 	OSJPSPPP
gchampon part 	OPVPLPPP
gchapati name 	PXMPIPQP
gchawal part line	PMSPPPPP
gchawanmushi name with	PMTPPPPP
gcheddar name and	OLOPVPPP
gcheese name 	OPLPUPRO
gcheese name and	NNMOWPQP
gcheese name colon	NPJPYPPP
gcheese name line	OUMPOPPP
gcheese name madewith	OOMPWPOP
gcheese name on	RJUPRNPP
gcheese part 	SOLOSPRO
gcheese part on	LMUPNUPP
gcheeseburger name 	LPXRKOQP
gcheeseburger name and	MQPPMVPP
gcheeseburger name on	UPMPRMPP
gcheeseburger part 	MOUNQPPP
gcheeto name 	OOMPUPPP
gchef name 	PMMPWPPP
gchendol name with	PJVPPPPP
gcherry name 	OPMPSPRP
gcherry name with	NMVPOPPP
gchestnut name 	PORPMOTP
gchicken name 	KSIQXNRO
gchicken name and	MPLPWQOP
gchicken name comma	OSIPTTMO
gchicken name in	NKWPPPPP
gchicken name line	NSMPRQPP
gchicken name with	NVIOTPOO
gchicken part 	LRQQROLS
gchicken part comma	QROPOLRR
gchicken part with	PSNPPPPP
gchickfila name 	PLNPVPPP
gchikuzenni name 	QTOPLPPP
gchikuzenni part 	PPQPOPKU
gchilaquile name with	PWIPPPPP
gchili name 	MLLPYUKS
gchili name with	PXKPNPPP
gchilla name 	PROPOLTP
gchilla name with	PTLPPPPP
gchinese name 	NMPPUPPP
gchip name 	PROOLOSP
gchip name and	QTNPKTOO
gchip name with	OYLPMPPP
gchip part 	PPLPSPNS
gchip part and	POKPVPPP
gchirashi name 	VOQPMNOP
gchirashi part 	PNUPMPPP
gchocolate name 	SKGPZPQP
gchocolate name colon	RQNPRNPP
gchocolate name in	VPMPPMPP
gchocolate name madewith	PNLPWPPP
gchocolate name stop	OLOPVPPP
gchocolate part and	NOXPMPPP
gchop name 	MUPQNORN
gchop name with	OXJPQPPP
gchop part 	NPKPWPPP
gchow name comma	PKUPPPPP
gchow part 	JPVPPPPP
gchowder name 	UOQPLQNP
gchunk name 	NLWPOPPP
gchunk part 	PUPPKPPP
gchurro name 	QKORTMRP
gchurro name with	PTMPOPPP
gchutney name 	PZLPIQPP
gcinnamon name 	PJNPYPPP
gclam name and	NMOPUPPP
gclam name with	POLPUPPP
gclaw name 	ONRPNRRP
gclementine name 	WQOPIROP
gclif name 	MOOPWPOP
gcluster name 	LPPPPPUP
gcocktail part 	PPHPXPPP
gcoco name 	NOOPWOOP
gcocoa name 	PMPPTMSP
gcoconut name 	SJOPTNRP
gcoconut name comma	NQIPVOOS
gcod name 	PSQPNNQP
gcod name with	PUHPSPPP
gcoffee name 	RSTQIPNP
gcoffee name stop	SQOPPMPP
gcoffee part 	PNOOTPQO
gcoke name 	YNLOPPNO
gcoke name and	VQPPPJPP
gcold name 	OLOPWPPP
gcole name 	MNOPUPQP
gcoleslaw name 	RTOPLMSP
gcombo name 	POUPPPMP
gcongee name 	PTOPLQPP
gcongee name comma	PQLPTQPP
gcongee name with	OTLPPQPP
gcooked name 	LIOP]PPP
gcooky name 	MNNOROVP
gcooky name comma	PNNPUOOP
gcorn name 	TPONRMPQ
gcorn name on	OLNOYOOO
gcornflake name with	PWKPOPPP
gcotta name 	TPPPLPPP
gcourgetti name 	PVOPKPPP
gcouscous name 	PPSPOPKS
gcrab name 	OKOPUNTP
gcrab name with	PVKPOPPP
gcracker name 	UTMOMPOO
gcracker name and	OUOPJRQP
gcream name 	NMPOVPNQ
gcream name and	MTNPRPPP
gcream name comma	RMMPWOOP
gcream part line	PKUPPPPP
gcrepe name 	RPROMPPP
gcrepe part 	POWOKQOP
gcrisp name 	TRPPKQOP
gcrispbread name with	PULPPPPP
gcroissant name 	[SNPKLNO
gcroissant name and	UMOPNQPP
gcrumble name with	PVJPPPPP
gcrumpet name 	VPOOLOPP
gcrumpet name with	MXMPNPPP
gcrunchy name 	PLOPUPPP
gcruskit name with	PTMPOPPP
gcucumber name 	OQKQUOPP
gcucumber name comma	OVNPMROO
gcucumber name with	NUOPNPPP
gcuisine name 	OLMPZPOP
gculture name 	PLNPXPOP
gcup name 	OLRPRRQP
gcupbap name 	PNVPLPPP
gcupbap part 	UPKPPPPP
gcurd name 	PINPYPPP
gcurry name 	RTMONQQM
gcurry name comma	QPIPVQQO
gcurry name with	SNMPTNPP
gcurry part 	NNWRLPOP
gcurry part and	NUMPPPPP
gdaging name 	WPLPNPPP
gdahi name 	QVOPJPPP
gdakgalbi name with	MVPPNPPP
gdakgalbi part 	PPTPLPPP
gdal name 	RUMPLPPP
gdal name and	PUPPLPPP
gdal name comma	PRJPTQPP
gdal part and	PLTPPPPP
gdal part comma	PWJPPPPP
gdanhobak name 	SPLPPNSP
gdanish name 	NORPQSNP
gdate name 	UJPOSOQP
gdate name with	PXJPOPPP
gdaz name 	OLQPTPPP
gdeal name 	PPXPHPPP
gdeal part 	PPIPXPPP
gdecaf name 	PLNPWPOP
gdecaf name comma	OPLPUPPP
gdecaf name with	PPMPTPPP
gdeli name 	PJPPVPPP
gdeopbap name 	WNQPLNPP
gdeopbap name comma	PLTPPPPP
gdevil name on	MPPPTPPP
gdigestive name 	PTOOMOQP
gdilmah name 	PSOPLTOP
gdiner part comma	PKUPPPPP
gdinner name with	PF\\PNQOP
gdip name 	MSOPMROS
gdog name 	UMSPLPPP
gdogfish name 	LPPPWPNP
gdon name 	TOTPLNOP
gdon part on	PMSPPPPP
gdosa name 	UPRPJKTP
gdosa name with	RVJPOQPP
gdouble name 	KPSPRRNP
gdouble name comma	ONVPMSNP
gdough part 	KPPPUPPP
gdoughnut name 	XNPPJNRP
gdoughnut name with	PJTPRPPP
gdouhua name with	PVJPPPPP
gdoupi part 	MPOPTPPP
gdried name 	PNOPTPPP
gdried name comma	MPVPMPPP
gdrink name 	MNWPLQSO
gdrink name colon	OPKPWPPP
gdrink part 	PPKPVPPP
gdroetker name 	NLKP[PPP
gdrumstick name 	LQQPSOQP
gdrumstick name comma	NPJOYRPP
gdrumstick part 	NPMPVPPP
gdry name 	OMNPYOOP
gdumpling name 	UPMMNOTP
gdumpling name comma	URKPPOPP
gdumpling name with	QXHPOPPP
gdumpling part 	SPRPLPPP
gdunkin name 	NNPPWOOP
gdurian name 	XNOPMMRP
gedamame name 	OWLPNTLP
gedamame name in	JPWPPPPP
gegg name 	SUJOOPRO
gegg name and	PSLOSPOO
gegg name comma	TTMOJSNP
gegg name line	SUMPPPMP
gegg name stop	TRMOMSNO
gegg name with	USLOOOPP
gegg part 	LMQPVQPP
geggplant name comma	LPQPSPPP
geggplant name with	PQMPRPPP
geggplant part 	MOSPSPPP
gempanada name 	NPNPOOVP
gempanada part 	RORPLORP
genergy part 	PMVPMPPP
gespresso name 	WMRPMNPP
gespresso name with	RVJPNPPP
gespresso part 	PMSPPPPP
gew part 	PPKPUPPP
gextra name 	PNPPYNLP
gezekiel name 	NOOPUPPP
gfafda name 	PTPPLPPP
gfage name 	KQKPYNRP
gfah name 	ONVPMPPP
gfalafel name with	PTMPPPPP
gfalooda name with	PJWPPPPP
gfamous name 	KMNPZPPP
gfan name 	PKYPMROP
gfan name comma	SOSPNMPP
gfan part 	QLMPWPPP
gfashioned part 	PPVPJPPP
gfattoush name with	PKUPPPPP
gfeta name 	OMMPWOPQ
gfever name 	LOPPUPPP
gfiber name 	OPPPXNKP
gfish name 	ONNPVPQP
gfish name and	OMOPVPPP
gfishcake name with	PSMPPPPP
gfiveguy name 	PMOPXMOP
gflake name with	PXIPOPPP
gflan name comma	PLLPXPPP
gflapjack name 	SOOPLPUN
gflatbread name madewith	NMVPOPPP
gflip name 	ONVPMPPP
gflip part 	PPMPSPPP
gfloat name with	PKVPPPPP
gfloss name 	PSLPRPPP
gflour name comma	KPOPVPPP
gfoam name 	PIPPWPPP
gfocaccia name 	TQNPOSMP
gfog name comma	PMSPPPPP
gfog part 	POTPMPPP
gfoo part 	PNVPLPMS
gfrancomanca name 	MOPPXNNP
gfranky name with	OLVPPPPP
gfrappuccino name 	OOTPJOUP
gfreekeh name 	OTQPMPPP
gfresh name 	NMNPVPPP
gfreshly name 	OMNPUPPP
gfried name 	LMOPYPPP
gfrittata name 	OURPHOSP
gfrittata part 	OOUPMQOP
gfritter name 	UQKPOOQP
gfrosted name 	PNOPSPPP
gfrozen name 	OKPPVPPP
gfruit name 	INQPXPPP
gfruit name comma	MPKPXPPP
gfry name 	UWKOILSR
gfry name comma	QRJPRROP
gfry name with	PRLPRPPP
gfry part 	PPTPLPPP
gfry part stop	PPPPPOLV
gfudgsicle name and	JSPPPSPP
gfun name with	ONUPNPPP
gfun part 	POLPUOPP
gga part 	PNUSJPPP
ggado name 	TMRPMPPP
ggai part 	UONPOPPP
ggalbi name 	OTNPPMSP
ggammon name 	OUQPKPPP
ggaraetteok name 	VOKPONRP
ggchicken name 	MRPPNTPP
ggelato name 	SMSPONQP
ggelato part in	KSOPPTPP
gghee name 	UQOPKPPP
ggin name 	PNMPVPPP
gginger name 	PJMPYPPP
ggingerbread name 	PMPPSPPP
ggnocchi name 	VTMPOPJP
ggnocchi name comma	PSNPNPQP
ggnocchi name in	NNWPMPPP
ggnocchi name with	OYJPOPPP
ggo part 	WPOOMPOO
ggohan name 	PTOPMPPP
ggohan part 	PLWPMPPP
ggold name 	OMOPTPPP
ggood name 	LMOPXPPP
ggoreng name with	LQPPOUPP
ggousto name 	POKPVPPP
ggozleme name 	PNVPLPPP
ggozleme name with	PTLPPPPP
ggrade name 	PNPPVMPP
ggrain name 	ONOPTPPP
ggranola name 	UQMPLNSQ
ggranola name with	PVJPPPPP
ggranola part 	PPSPMPPP
ggrape name 	WNPNLORO
ggrapefruit name comma	PPKPVPPP
ggravy name 	MSNPSPPP
ggravy name comma	PNNPTQOP
ggreen name 	POOOUPLR
ggreen name stop	MJOPZPPP
ggregg name 	POOPRPPP
ggrey name 	PNMPWOOP
ggrey name with	PTLPPPPP
gguan name 	PKOPVPPP
gguava name with	OVMPNPPP
ggui name 	TPNPNMTP
ggukbap part 	ROTPKPPP
ggum name 	PMWPLPPP
ggumbo name with	NMUPPPPP
ggumbo part 	PSQPMPMS
gguo name 	MNVPOPPP
ggyg name 	ONOPVPOP
ggyro name with	NJXPPPPP
ggyro part 	NPSSLPPP
ggyudon name 	RQQPKNTP
ghaddock name 	QTRNLRMP
ghaidilao name 	PPVPJPPP
ghaidilao part 	PNRPPPPP
ghailam name 	SOOPOPPP
ghalal part 	OOSPOPPP
gham name 	RNLPTPOP
gham name and	OINP[PPP
ghamburger name comma	OPNPVPNP
ghash name 	PQTPJPPP
ghashbrown name 	TQMPLNTP
ghazelnut name 	PJPPVPPP
gheinz name 	POOPUOOP
gheytea name 	LKUOWNOP
ghijiki name 	POPPQSMP
ghiyayakko name 	PSPPMPPP
ghobakjuk name 	PPPPPMSP
ghobnob name 	SQOPOLRP
ghole name with	PUKPPPPP
ghomemade name 	ONOPUPPP
ghoney name 	OLMPZOPQ
ghoneycomb name 	TOPPMPPP
ghong name 	KPPPVPPP
ghoroyoi name 	RLWPKOQP
ghot name 	MLOPZPOP
ghotcake name with	PVJPPPPP
ghotdog name 	URPPKOPO
ghotdog part and	PRKPSPPP
ghotdog part in	LNRPOUPP
ghotpot part 	NPMPUPPP
ghsp name 	POVPKPQO
ghuajuan name 	PUPPKPPP
ghuevo name 	NOMPXOPP
ghuli name 	PTMPOPPP
ghummus name 	QTNPLQPP
ghummus name and	PSOPPOOP
ghummus name colon	PPPPPKUP
ghummus name with	PULPOPPP
gice name 	LSRPNPNR
gicecream name in	WNRPOKPP
giced name 	OLOOYOOO
gicing name 	UPPPPLPP
gicing name comma	MPOPTPPP
gidli name 	NQOPNLXP
gidli name madewith	PKVPOPPP
gidli name with	OYIPOPPP
ginjera name 	PVPPJPPP
ginside name 	PNPPWOMP
gipa name 	XPOPNPLP
gipa name comma	UONPOMSP
gjagariko name 	PPXPHPPP
gjala name 	LTOPPOQP
gjalebi name 	XNOOKPPP
gjalna name 	PMOPUPPP
gjam name 	STNPMRMQ
gjambalaya name 	VPPPNOMP
gjambalaya name with	OMSPQPPP
gjapchae part and	PPSPMPPP
gjatz name and	NVPPMPPP
gjelly name and	OUPPLPPP
gjelly name on	OOQPULPP
gjelly name with	PQRPNPPP
gjelly part 	ROLPSPPP
gjelly part line	PMTPPPPP
gjeon name 	QMQPPOSP
gjerry name 	PMNPUPPP
gjerseymike name 	PPOPVNMP
gjianbing name 	MTPRNPPP
gjinro name 	JNPPXPRP
gjjigae name 	QQOPNRMR
gjjigae part 	PNXPKPPP
gjjimdak part 	MPTPOPMT
gjollof name madewith	NPTPOPPP
gjuice name 	OMXPNPPO
gjuice name and	NULPRPPP
gjuice name with	NFXPTPPP
gjuice part 	LLSPSPRO
gjuice part and	PHXPPPPP
gjuice part comma	NKWPOPPP
gk name with	OVMPOPPP
gkadhi name 	PUOPJRPP
gkagome name 	PNPPSPPP
gkalguksu part 	PPSPMPMS
gkangkong name 	QSNPNPPP
gkari name 	PQOPKPUP
gkat name 	RLTPPPNP
gkatsu name 	LLQPWNQP
gkatsu part 	PPLPTPPP
gkaya name 	PLPPUPPP
gkazunori name 	PMPPVPMP
gkcal name 	MMSPSNRP
gkebab name and	PSPPMPPP
gkefir name 	RTPPLNQP
gkenchinjiru part 	PPSPMPMS
gketchup name 	UQOPKPQO
gkfc name 	LMSPWONP
gkhachapuri name comma	SLRPNQOP
gkhichdi name 	QSSPJMSO
gkhichdi name with	PWJPOPPP
gkid name 	LPPPOPVP
gkielbasa name 	PSPPMPPP
gkimbap name 	OOSPMKVP
gkimbap part 	QORPNPPP
gkimchi name 	OVLPOQOP
gkinder name 	KOPPVPPP
gkingsmill name 	NOPPUPOP
gkinpira name 	OPPPOPLV
gkiwi name comma	WQLPNOPP
gkomatsuna name 	PVPPJPPP
gkombucha name 	SMXOKPOP
gkongguksu name 	UPSPHPPP
gkongguksu part 	POMPTPPP
gkopi name 	OPKPUQOP
gkorma name colon	TPNPNPPP
gkronenbourg name 	PNOPTPPP
gkueh name 	PMRPQPPP
gkulcha name 	PSOPMMSP
gkun name 	NOWPKPPP
gkwayteow part 	PPIPWPRM
glababdar name 	OQPPPVKP
glager name with	WOMPPMPP
glaksa name with	QJVPOPPP
glaksa part 	SNKPTPPP
glamb name 	LNQPUPPP
glamb name and	QMNPTPPP
glaoya name 	MNPPUPPP
glarge name 	NONPUQOP
glasagna name 	WQPPKNOP
glasagna name comma	TSKPMORP
glasagna name with	RQMPPRPP
glassi name with	NIVPPSPP
glassi part 	MPOPTPOR
glassi part and	PKUPPPPP
glatke part 	NPUPMPPP
glatte name 	YNUQDQOO
glatte name and	VPPPOLPP
glatte name comma	SQNPLOUO
glatte name in	VNNPOPPP
glatte name with	SJUPOPOP
glatte part and	OVMPNPPP
glawson name 	NNPPUPPP
glay name 	OHPPYPPP
gleek part 	MPPPSPLT
glemak name 	OQPULPPP
glemon name 	NDPP]QPP
glemon name and	OMOPVPPP
glemonade name 	SMQOOORP
glentil name 	NKRPTPPP
glentil part 	MTMPQPPP
glettuce name 	MULPQQPP
glettuce name comma	QTNPMPPP
glight name 	OKPPUPPP
glime name 	SKOPWONP
glimeade name 	NMSPOSPP
glinguine name 	LPRONPUP
gllaollao name 	NMSPNRRP
gloaf name 	TRNPMOPP
glolly name madewith	LOUPPPPP
glontong name 	SRPPKPPP
glorraine name 	PRNPLPTP
glunch name 	PNNPTPPP
gluwei name 	POUPLPPP
gmac name 	TOPLMPSP
gmac name and	PMPPTPPP
gmacaron name 	WRRPGOPP
gmacaron part 	PPKPUPPP
gmacchiato name 	LPZPLOOP
gmackerel name 	MTQPMSNP
gmackerel name and	PLOPVPPP
gmackerel name on	PUPPLPPP
gmaggi name 	NONPUSMP
gmaggi name with	OWJPNQPP
gmagic name 	SPQPKPRP
gmaki part 	PNTPNPPP
gmalatang name 	NLZPLPOP
gmalatang part 	TORNPNOP
gmamak name 	MOUPOPPP
gmandarin name 	LSNPPOUO
gmandi name 	TOPPNPPP
gmandu name with	PLTPPPPP
gmango name 	QLMQUPQO
gmango name comma	UQLPLOTP
gmango name with	OUMPOPPP
gmantou name 	PPOPNWLO
gmaple name 	PMOPTSMP
gmarg name 	UQNOLPPP
gmargherita name with	PKVPOPPP
gmarinara name with	PJWPPPPP
gmarksandspencer name 	LNOPWPOP
gmarsala part 	PPMPSPPP
gmartini name 	UPPPNOOP
gmartini name with	QKUPOPPP
gmasala name 	RPMPPUMO
gmash name 	ORUPJRNP
gmash part and	PJVPPPPP
gmatcha name 	KNRPVOQP
gmatcha name with	PIXPOPPP
gmatcha part 	SLPPPQPP
gmate name 	OPVPKPPP
gmayonnaise name 	MOKPXPQP
gmayonnaise name with	OULPPQPP
gmcdonald name 	PJOPYOOP
gmcmuffin name 	PRPOPTLP
gmcnugget name with	PSOPNPPP
gmeal name 	OMVPMQPO
gmeal name on	WNOPPMPP
gmeal name with	PJWPOPPP
gmeal part 	PLVPNPNR
gmeatball name 	MSLPUMRP
gmeatball name with	OTJPTPPP
gmeatball part with	LSQPPQOP
gmeatloaf name madewith	PPKPUPPP
gmee name 	LPVRMOPP
gmee name with	TKRPOPPP
gmee part 	RNQQQNOP
gmeiji name 	MONPYPNP
gmein name 	RPMRNQOO
gmein name with	PPKPUPPP
gmein part 	OOQPPPKU
gmelon name with	PQJPTPPP
gmelt name 	TPQRHOSP
gmelt name on	ROSPMPPP
gmelt name with	PNRPPPPP
gmendocinofarm name stop	PLPPTPPP
gmerlot name with	VMNPPPPP
gmess part 	PPWPJPPP
gmethi name 	MPRPQQOP
gmi name 	PLQSOPPP
gmian name 	OQQRMPPP
gmian part 	TNOPQPOP
gmilk name and	MULOQSOO
gmilk name colon	OOJPYONR
gmilk name comma	RTNPLQOP
gmilkshake name 	TOQNMPRO
gmilkshake name with	PGYPPQPP
gmilkshake part 	VPNPMPPP
gmimosa name 	NPUPMQPP
gmince name 	QRPPMPOP
gmince name and	PUPPKPPP
gmince part 	QTPPKOQP
gminestrone name 	UMTPLOOP
gminestrone part 	PNRPMPUO
gmint name 	PLNPVPPP
gmiso name 	NOMPVQOP
gmix name 	SNSPLPPP
gmix part 	SNSPLPQO
gmixian name 	PNTPOPPP
gmocha name 	QKSRPPOP
gmochi name 	UNOPNOSP
gmochi part 	XOOPMOOO
gmojito name 	VNRPPPKP
gmojito name with	PLUPPPPP
gmojito part 	OPVPKPPP
gmomo name 	MOUPOPQP
gmomo name with	PUKPPPPP
gmomo part 	RRRPLMSP
gmomo part in	QSMPPPPP
gmonsieur part 	PPVPJPPP
gmudde name 	PTNPNMSP
gmuesli name 	PSOPKPSP
gmuesli name with	NYLPNPPP
gmuesli part 	PNVPMPPP
gmuffin name 	QVNOKQPP
gmuffin name comma	OOLPWPPP
gmuffin part and	PJXPOPPP
gmuscat name 	SMPPONTP
gmushroom name 	QOIPVQNR
gnaan name 	PTOPNUKP
gnacho name comma	RLNRSNRO
gnacho part 	PJUPPPNR
gnaengmyeon name 	ONVPMQOP
gnando name 	MLNP^NMP
gnasi name 	NZNPIMUO
gneck name 	VONPMPPP
gnectarine name 	VROPMMQP
gnicoise name with	PLTPPPPP
gniuroumian name 	UPOPPLPP
gno name 	POONSPPP
gnonfat name 	OLOPXPPP
gnoodle name 	ROURMMOO
gnoodle name and	PTNPNPPP
gnoodle part 	PPPOQPMS
gnoodle part comma	OORPOPLV
gnoodle part line	OVLPOPPP
gnoodle part with	PVJPPPPP
gnugget name 	QROPLOTP
gnugget name comma	ORNOLPUO
gnut name and	OHOPYQPP
gnut name comma	OPNPSPPP
gnut name with	RPLPTNPP
go name 	LPOPVPPP
go part 	UPROIPRO
goat name comma	URJPPPPP
goat name in	NRUPLPPP
goat name line	OULPOPPP
goat name with	OWLPOPPP
goat part 	RLWPLPQP
goat part and	PJWPPPPP
goat part comma	PHWPPSPP
goatcake name with	OXKPOPPP
goatmeal name 	UTROIQLO
goatmeal name and	SOSPJPPP
goatmeal name in	PIXPPPPP
goatmeal name with	QTPOMPOP
goatmeal part 	PSGQUPPP
goatmeal part line	QLTPPPPP
gochazuke name 	OMVPNPPP
goden name 	PKXPMOQP
goffal name 	TPMPOLTP
goiko name 	ONUPNPPP
goj name 	NLSSOQPP
gokonomiyaki name 	LLWPNPQR
gold name 	LOOPZOMP
gold name colon	PPPPTMPP
golio part 	PPSPMPPP
golipop name 	PNWPLPPP
golive name 	MQMPRRRP
gomelette name 	XNOOJVKP
gomelette name madewith	PLOPTRPP
gomelette name with	OOLPUQPP
gomelette part 	OTLPRPPP
gomelette part comma	POUPPNPP
gomurice name comma	PNSPOPPP
gomurice name with	QTKPPPPP
gomurice part 	OPNPSPSM
gone name 	OOPPUPMP
gone part 	PPKPUPPP
gonigiri name 	STNOKQOP
gonigiri name comma	PMSPPPPP
gonigiri name with	PKUPPPPP
gonigiri part with	PLUPPPPP
gonion name 	KPMPWORO
goolong name 	PNVOOOPP
gorange name 	XRNOPMMP
gorange name comma	UPPPLNNS
goreo name 	PMNOQPUP
gover name 	PLNPWPPP
goyakodon part 	PNUPMPPP
goyster name with	PLUPPPPP
gozoni name with	PMSPPPPP
gozoni part 	SOTPJPPP
gpack part 	PPSPMPLT
gpadang name 	RLYPJOPP
gpadang part comma	PKUPPPPP
gpaella name with	OMUPPPPP
gpaella part 	POSPOPTL
gpakora name 	NROPNOUP
gpan name 	OROPQPPP
gpancake name 	SQOPKRPP
gpancake name colon	STJPOQPP
gpancake name with	QZHPOPPP
gpane name 	LOOPVPPP
gpaneer name 	RPLPRULP
gpaneer name comma	PUMPNPPP
gpanera name 	NNUPTMNP
gpanera part 	OOKOXPPP
gpanera part and	LOUPPPPP
gpanini name 	ORSPLPPP
gpanzanella name 	MPUPNPPP
gparatha name 	PUNPLMUP
gparatha name with	OXJPOQPP
gparfait name 	SNUPLOOP
gparfait name with	PKUPPPPP
gparfait part 	PMVPMPPP
gparmesan name with	MTMPNTPP
gparotta name 	PTQPKLTP
gpasta name and	PUPPLPPP
gpasta part 	ROTOJPRO
gpastrami name and	OLOPVPPP
gpastrami name on	OMLPYPPP
gpastry name comma	LPLPXORP
gpasty part 	TPRPKPPP
gpatty name 	TVMRKOOP
gpatty name and	MUNPPPPP
gpatty name with	PWKPNPPP
gpav name 	WRLOLPPP
gpav name colon	OMWPMPPP
gpav name comma	PJVPPROP
gpav name with	PKUPNRPP
gpav part comma	OMTPPPPP
gpav part in	LKUPPTPP
gpav part with	OMUPPPPP
gpavlova part 	PPUPKPPP
gpea name comma	NONPUPOQ
gpeach name 	SKNPVOOP
gpeach name and	SQPPMPPP
gpeach name comma	WPQPLMPP
gpeach name in	POTPMPPP
gpeanut name 	WMMNPQNQ
gpeanut part 	KPRPSPPP
gpear name 	VQMONSLO
gpear name with	PTLPPPPP
gpecan name 	VJOPVMNP
gpenfold name 	KOPPVPPP
gpepper name 	PNKOXPPP
gpepper name comma	QPLPRPQP
gpepper part and	OPWPKPPP
gpepsi name 	NNNPTPRP
gpersimmon name 	TPOPNSKP
gpesto name 	NPNPTPKU
gpho name 	\\LNPMONP
gpho name and	URPPMLPP
gpho name comma	ULQPOPPP
gpho name with	OLVPOPPP
gpickle name 	RTOQMRLP
gpickle name on	PKOPVPPP
gpie name 	MPMPOPXO
gpie name and	MUPPOQPP
gpie name comma	QLPPTNSO
gpie name in	VPJPPPPP
gpie name with	OWMPNPPP
gpie part 	OPRNRPMS
gpie part and	ROVPLMPP
gpig name 	NSPPKPTP
gpig name in	NOOPUPPP
gpilgrim name 	PMMPVPPP
gpineapple name 	OONPUPPP
gpinkberry name 	JPSPSORP
gpistachio name in	JPWPPPPP
gpita name 	PUOPLQOP
gpita name with	PMSPPPPP
gpita part and	PNTPOPPP
gpizza name 	SMOSOOQP
gpizza name comma	MPPPUOPP
gpizza name in	WPOPPNNO
gpizza name stop	SMSPOMRO
gpizza name with	NLPPVPPP
gpizza part 	MOVOPQOP
gpizza part comma	OPVPLPSM
gpizzaexpress name 	MLOPXPPP
gplain name 	OLOPWPPP
gplate name with	PIYPOPPP
gplate part 	OMORSPSM
gplate part comma	PLUPOPPP
gplatter name with	PLTPPPPP
gplatter part 	POUPLPPP
gploughman name with	PHXPPPPP
gplum name comma	WONPNNPP
gpng name 	PKXPMPPP
gpocket name 	TPPPPPLP
gpocket name comma	POLPVPPP
gpocket part 	PPUPLPPP
gpoha name 	SSOPLOPP
gpok name 	OOTPMQPP
gpoke name 	KNPPXOPP
gpoke name with	POQPPPPP
gpoke part comma	PKUPORPP
gpomfret part 	OPUPLPPP
gpop name 	RPQPMRPO
gpopcorn name 	RNSOMPRN
gpopcorn name and	TOPPNPPP
gpopcorn name comma	MNRPTORP
gpork name 	POJPYOPP
gpork name and	OHOP[OPP
gpork name comma	PPMPTPPP
gpork name with	PNLPWPPP
gpot part with	OWKPPPPP
gpotato name 	NWJPSOPP
gpotato name and	QOMRQQOP
gpotato name comma	NOMOXOOQ
gpotato name in	TPOPPNPP
gpotato name with	RXGPPQOP
gpotato part 	LPRSPPPP
gpotato part and	OOUPMPPP
gpotato part comma	LPVPNPPP
gpotpy name 	SPQPOPNP
gpotpy name comma	OPSPLOSP
gpotpy name with	UOQPPKPP
gpotpy part 	JPOPVPPP
gpoutine part 	PMVPMPPP
gpowder name 	PSQPMROP
gpowder name colon	OPHPZPPP
gpower name 	MONPYNNP
gpretzel name 	TOPMRQMP
gpretzel name comma	IPMPZPPP
gprince name 	NMNPXPPP
gpringle name 	LOUPKPUP
gpringle name comma	TPNPNPPP
gpro part 	XMOOPPMP
gpropercorn part and	PPMPSPPP
gprosecco name 	WOMOPOPP
gprotein name 	OLRPUPNP
gprotein part 	TRNPPPLP
gpudding name 	NNUPNROP
gpudding name with	OULPQQOP
gpudding part comma	NJYPPPPP
gpuff name 	QOSPLNSP
gpulao name 	OXOPKRNP
gpumpkin name 	NPMPTQOP
gpumpkin name and	PMOPTPPP
gpupusa name 	OMRPRPPP
gpupusa name with	LROPSPPP
gpuri name 	LXRPKPPP
gqingtuan name 	PMVPNNRP
gqingtuan part 	QPJPVPOP
gquesabirria name with	LUOPPPPP
gquesadilla part and	OMUPOQPP
gquich name 	STMONORP
gquinoa name with	QPNONVOO
graita name 	RVOPISMQ
gramen name 	RPTQKNPO
gramen name in	WNOPOMPP
gramen name with	SLOPQQPP
gramen part 	SMUONOOP
gramen part and	UPPPPLPP
gramen part comma	NMWPPOPP
gramen part with	OUJPPRPP
gramyeon name with	PVJPPPPP
graspberry name 	NNMPYRNO
gratatouille name 	PRTPIPPP
gravioli name comma	PLXPLPPP
gravioli name with	PPMPTPPP
graw name 	NILP_POP
graw name colon	NOCPbPPP
graw name comma	LOMPYPPP
gready name 	MONPWPOP
grebus part 	POLPTPPP
gred name 	LKPPYPPP
greese name 	QOOPUPLP
grefresher name 	PPUPLPPP
greuben name 	ONWPMOPP
greuben part 	POWPKPPP
grhubarb name 	PVPPJPPP
grhubarb part 	JPPPWOPP
grice name 	WULPGNOT
grice name and	STKONROO
grice name colon	ONUPNPRO
grice name comma	PSNOPPNR
grice name in	XOLPOOPP
grice name line	VONPNMRP
grice name madewith	POPPQPPP
grice name on	UPMPPPOP
grice name stop	RLTPOPPP
grice name with	MRKOYOOO
grice part 	TLSPOOPO
grice part and	NJZPOPPP
gring name 	OWOPJQNQ
grisotto name 	SOQOLQRP
grisotto part and	PMSPPQPP
gritz name 	POOPNVMP
groasted name 	LPNPXQOP
groasted name with	PUKPOPPP
grojak name 	OOUPKOQR
grojak name with	PLTPPPPP
groll name 	TNORJRRO
groll name and	LXNPMRPP
groll name colon	QNUOOMSP
groll name line	OUMOOROO
groll name with	NKXPOPPP
groll part 	PNQOTPMQ
groll part comma	SLSPOPPP
groll part in	VOQPPKPP
grooibo name 	PKPPUPPP
grose name 	TNOOPQOP
groti name 	PWLQJROP
groti name and	NRPPPPPP
groti name with	PVKPOPPP
grotli name 	PTMPOPPP
groyale name comma	NMWPNPPP
gruffle name 	PMOPTPPP
grum name and	PLOPVPPP
grxbar name 	PLWPMPPP
grxbar part 	PPJPVPPP
gryvita name with	PWLPOPPP
gsabich part 	OOVPLPPP
gsabzi name 	PSPPMTJS
gsago part 	SOLPSPPP
gsagu name 	UROPNPLP
gsainsbury name 	KPPPVPPP
gsalad name 	QNTQMTLO
gsalad name and	QSJTNPOP
gsalad name colon	PMXOMSON
gsalad name comma	PPKOVQPO
gsalad name madewith	QLLPXPPP
gsalad name on	LPNPVPPP
gsalad name stop	TPPPNQLR
gsalad name with	QC[PSPOP
gsalad part 	NHYSPNOQ
gsalad part comma	OH]OMPOQ
gsalad part line	PJWPPPPP
gsalady name 	OLOPVPPP
gsalami name 	PWOPJQOP
gsalat name 	KOSPNNVP
gsalmon name 	QPLOTQOO
gsalmon name comma	ORKPUPOP
gsalmon name with	SVHPOQPP
gsalt name 	MKMP^ONP
gsaltine name 	TONPNNSP
gsamgyeopsal name with	PSNPOPPP
gsamgyetang name 	SORPJPQP
gsamgyetang part 	QPMPVNOO
gsamosa name 	SRQPKMSP
gsamyang name 	PONPVPMP
gsandwich name 	XPSPHPPN
gsandwich name and	SULOPOOO
gsandwich name colon	OOVPLPPP
gsandwich name in	WPMPNOPO
gsandwich name line	NWNPOPPP
gsandwich name madewith	PLVONQOO
gsandwich name on	OMROUOOO
gsandwich name with	MAcORPOO
gsandwich part 	RKPPUNPQ
gsandwich part colon	PIWPPQOP
gsandwich part comma	QJWPOROP
gsandwich part on	PLZPKPPP
gsandwich part with	MNUPPPPP
gsangria name 	TPPPMPPP
gsangria name with	TMPPPPPP
gsardine name comma	MPVPMPPP
gsardine name in	PMVPMPPP
gsardine name on	OONPTPPP
gsauce name 	NRLRPTMR
gsauce name and	PPLPTPPP
gsauce name comma	SMKOWOOP
gsauce name with	QNMPTPPP
gsauerkraut name 	QSOQKNSP
gsausage name 	ORJPSQQQ
gsausage name and	PNOPTPPP
gsausage name comma	LVPOOQOO
gsausage name in	ORMPTOPP
gsausage name line	PTMPPPPP
gsausage part 	NOPPSPPP
gsayur name 	NLOPWPPP
gscallop name 	SQQPKOQP
gscampi name and	PMPPSPPP
gscampi part 	POUPLPPP
gscone name 	YSLOLOMP
gseafood name 	OOOPUPPP
gseasoning name comma	OMMPWPPP
gseed name colon	NOVPNPPP
gsemi name 	PNMPVPPP
gserve name with	PULPOPPP
gsesame name 	PJOPWPPP
gset name 	KKUPUSNP
gset name with	PKVPPPPP
gset part and	PKVPPPPP
gset part comma	OLWPNQPP
gseveneleven name 	PLOPVPPP
gshabu part line	PLTPPPPP
gshacha name 	PPMPSPPP
gshake name 	SMXOJRLP
gshake name colon	PMNPUSNP
gshake name madewith	PMQPOSPP
gshake name with	PA\`POPPP
gshake part comma	PGXPPRPP
gshake part line	OJVPPRPP
gshandy name 	NOWPLPPP
gshandy name comma	UPPPPMOP
gshaobing name with	PTOPMPPP
gshaomai name 	ULPPOPPP
gshawarma name 	TMNPTPMP
gsheera name 	SPPPLPSP
gsheera part 	PPTPMPPP
gshiro name 	LUOPOPPP
gshish name with	PUOPMPPP
gshogayaki name 	OKVPPQOP
gshogayaki part 	POUPLPPP
gshortbread name 	KROPSSNP
gshrikhand name 	SPNPOSNP
gshrimp name 	QLNNVPRP
gshrimp name comma	SUNPMPNP
gshrimp name with	PTIPTPPP
gsiakap name 	NPOPVONP
gsiam name 	XOPPOMLP
gsingle name 	ONPPTPPP
gsiumai name 	RSNPLROP
gsize name 	POPPTNOP
gsizzle name comma	OMSPOROP
gsizzle part in	POUPLPPP
gskewer name 	UVMOLONP
gskewer part comma	OPPPPPJW
gskyr name 	WQOPJPPP
gslice name 	PVKPNPQP
gslice name with	NSMPPRPP
gslice part 	MNWPOPPP
gslider name 	OPVPNPNP
gslow name 	NPNPUPPP
gsmoothy name 	TNTOHRQO
gsmoothy name line	PKVPPPPP
gsmoothy name with	O?cPOPPP
gsmoothy part 	PHSOVOPP
gsmoothy part and	RD[POQPP
gsmoothy part comma	PE\\OOQPO
gsmoothy part line	PHYPPPPP
gsmore part 	POWPKPPP
gsnapper name 	PWPPJPPP
gsnapple name 	PKOPVPPP
gsnickerdoodle name 	LPPPUPPP
gsoba name 	MSRPKQQO
gsoba name with	QNSPPNPP
gsoba part 	NSRPMROP
gsoi part 	POJPVPPP
gsoldier name 	PLUPOPPP
gsomen name with	NUMPPPPP
gsoreen name 	ONOPVPMP
gsoup name 	VSORGSNN
gsoup name and	URNOLPOO
gsoup name colon	PKWPOQPO
gsoup name in	TNMPPPPP
gsoup name line	PSNOOROO
gsoup name madewith	MMWPOPPP
gsoup name with	NMWONSOP
gsoup part 	MMTRRPPO
gsour name with	PJVPPPPP
gsourdough name with	OWKPOQPP
gsouvlaki name with	RSLPOQPP
gsoy name 	PKOPWPPP
gsoyjoy name 	POVPKPPP
gspaghetti name 	RRSNLPPP
gspanakopita part in	LOUPPPPP
gspinach name 	NQLOVPPP
gspinach name and	RLOPTPPP
gspinach name comma	STKPOPPP
gsplit part 	POSPMPMS
gsponge name 	VOOPMNPP
gspread name comma	PMMPVPPP
gspritz name on	TOOPOPPP
gsquare name 	TPOPNPPP
gsquash name with	PXIPOPPP
gsqueak name 	LOVPOPPP
gsquid name with	PULPPPPP
gstar name 	NOOPVNPP
gsteak name with	OYJPOPPP
gsteak part 	NSMPSPNQ
gsteamboat name 	PPTPLPPP
gsteamed name 	PJOPXPOP
gstew name 	NTORPPNP
gstew name comma	STKPNPPP
gstick name 	SSNPPOMP
gstirfry name with	PKXPNPPP
gstirfry part 	OPSPNROO
gstirfry part and	UMOPOPPP
gstirfry part comma	QIVPPROP
gstore name 	OFQPZPPP
gstrawberry name 	PNMOTNUO
gstrawberry name comma	URNPNOOP
gstrawberry name with	STNPOMOP
gstroopwafel name 	JUPPPPRP
gstuffing name comma	ORKPUPPP
gsuan name with	PTLPPPPP
gsub name 	SLRPLOUO
gsub name with	OLUPOPPP
gsub part 	ONTQOPPP
gsubstitute name comma	OPKPVPPP
gsubstitute name with	PONPTPPP
gsubway name 	MNSPXOLP
gsuey name comma	JOOPXPPP
gsugar name 	OOKOXOQP
gsugar name and	OONPTPPP
gsugar name comma	QMLPVPPP
gsukiyaki name 	TPQPOMOP
gsukiyaki name with	OXJPPPPP
gsukiyaki part 	OOVPLNSP
gsultana name 	RUOPKPPP
gsum part comma	PMSPPPPP
gsundae name with	PMTPPPPP
gsunny name 	LPOPVPOP
gsup name 	PNMPVPPP
gsup name with	PUKPPPPP
gsupper part and	PPTPLPPP
gsurf name and	MPPPTPPP
gsushi name 	UONPTLOP
gsushi name with	UOLPOPPP
gsweet name 	PLNPWOPP
gswiss name on	MKRPUPPP
gsyrup name 	MSOPPSNP
gt name 	POPPWLOP
gtaco name 	QNNOTMSP
gtaco name with	NG[PPPPP
gtaco part 	NOSPPPQO
gtaco part comma	OORPPPNS
gtacobell name 	NPPPUOMP
gtah name 	KOVPPPPP
gtahini name 	RSOPMQNP
gtaiyaki name 	POVPKPPP
gtaiyaki name with	MOTPPPPP
gtam name 	RNUPKPPP
gtamagoyaki name 	PUPPKSNP
gtamale name comma	OPTPMQPP
gtamale part 	TPQPLPPP
gtanghulu name 	PLWPNOQP
gtangyuan name 	PNUPMMTP
gtangyuan name with	PMSPPPPP
gtanqueray name 	KPPOWPOP
gtantanmen part line	PNSPPPPP
gtapsilog part 	PPJPWPPP
gtaro name 	OMOPUPPP
gtart name 	QPOOMPUP
gtartare name 	OUPPLPPP
gtasty name 	LPPTQPPP
gtataki name 	MRNPRSMP
gtea name 	QLUTLQMO
gtea name and	STNPNLRP
gtea name colon	ONVPOPOP
gtea name comma	OQLOUPPO
gtea name line	VNNPNPPP
gtea name madewith	PNUPMPPP
gtea part 	ONPTPOOQ
gtea part comma	OIXPOQPP
gtea part with	NRPPPPPP
gteddy name 	PPPPMPUP
gteishoku name 	PMWPMPPP
gteishoku name with	PKVPPPPP
gtelur name 	LRNPVPNP
gtempeh name 	PVNPMPPP
gtempura name 	TORPMMQP
gtender name 	NTOPNMTP
gtenderloin part 	NPPMUPPP
gtesco name 	NNOPUPPP
gthai name 	SMPPQPSM
gthali name 	ONVPMROP
gthali name with	PFZPPPPP
gthali part 	OJ[PKQOP
gthali part comma	PLTPPPPP
gthalipeeth name with	NVNPOPPP
gthandai part 	PPTPLPPP
gthepla name 	OVOPLPPP
gthepla name with	OTNPPPPP
gthigh name 	MRTRLPPP
gthigh name and	LVOPOPPP
gthin name with	PXIPOPPP
gtikka name 	RLOPSPQP
gtindora name 	PNNPUPPP
gtiramisu name 	RORPMLSQ
gtisu name 	TMPPPLRR
gtkg name comma	OLTPPQPP
gtlayuda part 	NNVPNPPP
gtng part 	NPTPOPPP
gtoast name 	XZJNHNPO
gtoast name and	UVNPIPPP
gtoast name in	XRIPMRPP
gtoast name madewith	PKUPPQPP
gtoast name stop	PRNPOTOP
gtoast name with	OYLOLSNO
gtoast part 	PMQPSPMR
gtoast part and	NJYPPPPP
gtoast part comma	OKVPPPPP
gtoasty name 	VRPPLPLP
gtoasty name with	RKTPOPPP
gtoasty part and	PKUPPPPP
gtoasty part comma	SKUPPMPP
gtoddy part 	POWPJPPP
gtofu name 	NTKPTPPP
gtofu name colon	OOKPWPPP
gtofu part 	QOMPSPPP
gtomato name 	QPKPTPPP
gtomato name and	PMMPVPPP
gtomato name with	PULPPPPP
gtonic name with	PJVPPPPP
gtonic part 	OOIPYPPP
gtonic part and	PPTPNNPP
gtortelloni name with	PULPPPPP
gtortilla name 	NQOPTLSP
gtortilla name with	OWLPOPPP
gtostada name comma	PVNPLPPP
gtostada name with	PLTPPPPP
gtraderjo name 	NNPPUPPP
gtray part 	POLPTPPP
gtrifle part 	RPXPFPPP
gtrout name 	PVMPMPPP
gtrout name with	PVLPOPPP
gtsukemen name 	QQMONPTP
gtteokbokki name 	RKQPRNRP
gtteokguk name with	PKUPPPPP
gtuna name 	MQJPXROP
gtuna name and	PMOPSPPP
gtuna name comma	QUNPMPPP
gtuna name in	PPYPHPPP
gtuna name on	NULPROPP
gturkey name 	OQLPUQNP
gturkey name and	PMOPTPPP
gturkey name on	OPVPLPPP
gturnover name and	OMPPUPPP
gtwix name 	MPPPMPVP
gtzatziki name 	QUOPLPPP
gudang name 	LUOPOORP
gudon name 	TWNPLOMP
gufit name 	NPOPUPMP
gultra name 	MPMPWOPP
gumaibo name 	PNWPKPPP
guncrustable name 	PNWPLPPP
gunsweetened name 	ONPPSPPP
gusal name 	PTOPNTLP
guttapam name 	QTOPMPPP
gvada name 	OWKPMOSP
gvangi name 	MRPPNTOP
gveal part 	SRPPLPPP
gvegemite name 	OPOPQSNP
gvegetable name 	NKOOYPNR
gvegetable name colon	OOPPSPPP
gvegetable name comma	LLNP]ONQ
gvegetable part comma	PNTPOPPP
gvermicelli name 	PJPPVPQP
gvieja name 	OULPPPPP
gvinegar name 	MMOPYOPP
gvodka name with	PLTPPPPP
gwafer name 	VOOPKPPP
gwaffle name 	URPPKOOQ
gwaffle name comma	ONTPONSO
gwaffle name with	QXGPNROP
gwagamama name 	PJOPWPPP
gwalnut name comma	TPOPMNSP
gwang name 	OLOPVPPP
gwasabi name 	OJPPWPPP
gwedge name 	QRRPIROP
gweetabix part comma	PLTPPPPP
gweetbix name 	SRNPNNRP
gwendy name 	OOOPWMOP
gwheat name 	RPNPPMSP
gwhey name comma	OSPPNQPP
gwhey part 	POKPVPQO
gwhite name 	XPLOQOMP
gwhite name comma	LSQPMTNP
gwhite name with	SRKPQNPP
gwhole name 	OOLPWPPP
gwholemeal name 	ONOPUPPP
gwholemeal name comma	MONPXPPP
gwine name 	UPNOOQOP
gwing name 	NOSQMQPP
gwing name and	OUOPMPPP
gwing name with	MRMPUPPP
gwingstop name 	ROSPKMUP
gwonton name in	NMVPPPPP
gwrap name 	YNOTJPMO
gwrap name comma	TRQPMMOP
gwrap name in	UPLPPPPP
gwrap name with	TF[PNNOP
gwrap part 	OHWOSRLQ
gwrap part and	POSPOPPP
gwrap part comma	MLXPOQPP
gwrap part in	MMVPORPP
gyakiniku name 	LMPPVOQP
gyakisoba name 	RPRPLPPP
gyakitori name 	PQUPIQOP
gyakitori part 	ORPPNMSP
gyakult name 	JRPPTSNP
gyanduxian part 	OPLPUPPP
gyellow name 	PMOPTPPP
gyerba name 	MPSPPPPP
gyochi name with	OWLONRPP
gyogurt name 	RTPQLRLO
gyogurt name and	PUOPMPPP
gyogurt name with	PZEPPQPP
gyogurt part 	WQKPPPNP
gyogurt part comma	PMTPOORP
gyoplait name 	PURPJPPP
gyorkshire name 	MLOPXPPP
gyoufoodz name 	NMOPUPPP
gyoutiao name and	OUOPMPPP
gytf name 	PPVPJPPP
gyuenyeung name 	MPUPNPPP
gyukgaejang part 	NPTPNPPP
gyum part 	RPMPPOMU
gyupdduk name 	LRUPMPPP
gzevia part 	UOKORPPP
gzhajiangmian part 	PPMPSPPP
gzongzi name 	PKWPNPPP
gzosui name with	PLUPPPPP
gおにぎり name 	OMTPPPPP
g两餸饭 name 	PLYPLPPP
g乌龙奶茶 name 	PPTPNOOP
g亲子丼 name 	SROPKPQP
g元气森林 part 	PPLPTPPP
g冒菜 name 	PLTPPPPP
g农家 name 	POPPVMOP
g凉皮 part 	PPMPTPPP
g卤肉饭 name 	SPOPMMTO
g叉烧 name 	MLPPWPPP
g叉烧饭 name 	PPUPPLOP
g叉烧饭 part 	PSJPSPPP
g咖哩饭 part 	TPKPRPPP
g咖喱鸡肉饭 name 	WPPMPPMP
g唐扬げ定食 name 	PPUPPLPP
g多肉葡萄 part 	PPLPTPPP
g大肠面线 name 	MSMRPOSO
g奶茶 name 	MPRPSOQP
g宫保鸡丁 name 	PTOPMRNP
g小米粥 name 	PUPPKPPP
g巧乐兹 name 	WPPPMPLP
g手抓饼加蛋 name with	PULPPPPP
g排骨便当 name 	RLWPMOPP
g排骨便当 part 	PPNPQPTM
g杨枝甘露 name 	TPPPKPRP
g水煎包 name 	VPPPPPJP
g水饺 name 	MOPPPPUP
g海南鸡饭 name 	UOORMOOP
g润饼 name 	LONTRPQP
g炒青菜 name 	PSPPMSNP
g烧肉 name 	PLOPUPPP
g烧鸭饭 name 	OOOSNPRP
g玉米浓汤 name 	PSOPNSMP
g甜不辣 name 	VMPPPPMP
g番茄炒蛋 name 	RQRPKSMP
g盖浇饭 part 	WPLPPPMP
g米粉汤 name 	PVNPMPPP
g粟米肉粒饭 name 	WOMPMPPP
g红糖馒头 name 	MSPPPSMP
g肉羹面 name 	VPPLNPPP
g自助餐 name 	QLUPNSOP
g自助餐 part 	PMWPLPPP
g艇仔粥 name 	PWPPJPPP
g芋圆 name 	ONMPVPPP
g芝麻汤圆 name 	VNPPLPPP
g花生厚片 name 	PVPPKPPP
g茉莉奶白 part 	OPTPLPQO
g荠菜 name 	PLOPVPPP
g莲蓉月饼 name 	RONPNPTP
g萝卜糕加蛋 name 	PPPPPVKP
g葱油饼 name 	WNOOPONP
g谭仔米线 name 	NOXPLPPP
g谭仔米线 part 	MPYPKPPP
g豆浆 name 	NVMPPMSP
g豚骨拉面 name 	WPOMMPPP
g车仔面 part 	OPRPOPPP
g酒酿 name 	MOPPXOMP
g酸奶碗 name 	POUPLPPP
g锅贴 name 	MUPPNMSP
g鸡排 name 	PNPPOOUP
g鸭血粉丝汤 name 	MPOQSSMP
g麦满分 part 	TPMLSPPP
g麻辣烫 part 	NPVPMPPP
g黄焖鸡米饭 name 	TNUPMPMP
g김치찌개 part 	UOMPOPPP
g바지락칼국수 name 	TPOPMPPP
g비빔밥 name 	SNNTNPPP
h   #0/00	PPPPVMNP
h   #01	LPPPXKQP
h   #02	LPPPXMOP
h   #03	JPPP^JOP
h   #04	HOOPaNLP
h   #05	GOOPZTNO
h   #exact	MPPPRKXO
h   #unit	QOOPUKSN
h   #w1	PPPPWLMP
h   #w2	NLOOZPNO
h   #w3	OOPPUOOP
h   a	MPPPXLPP
h 2  #exact	PPPPPVJP
h 2 with #unit	PPPPPOUM
h0 0  #00	VOOOPOOO
h0 0  #02	PPPPNUMP
h0 0  #exact	TPOPSSHP
h0 0  #unit	POROOWKO
h0 0  #w2	VPPPPLOP
h0 0  aunit	UOOOOSLO
h1   #w0	PPPPPOVL
h1 1  #0/00	OOOPMOXO
h1 1  #02	QPQPRSIP
h1 1  #exact	OPOPOTQN
h1 1  #unit	NOOPOYNN
h1 1  #w0	VONOONWK
h1 1  #w2	TPPPOQNP
h1 1 with #w0	OPPPPPLU
h1 3  #02	NPPPUPOP
h2   #02	KPPPPOWP
h2   #03	IPPPPPWP
h2   #unit	KPOPPN\\L
h2   #w0	NPOPPNZL
h2   #w1	MOPPPPUP
h2   #w2	JPOPOL\\P
h2   a	WPPPPJQP
h2 2  #0.02	TOOONOUO
h2 2  #0/00	POQOMQUO
h2 2  #01	QONOLVSO
h2 2  #01size	OOOPMTRP
h2 2  #02	MOOOLP[O
h2 2  #03	NOOOKQZO
h2 2  #04	LPPPLNZP
h2 2  #exact	NOOONP[L
h2 2  #unit	PNPONOXO
h2 2  #w0	POOOMQVO
h2 2  #w1	UOPOMNSO
h2 2  #w1size	OONOMRUO
h2 2  #w2	PPQOJQVO
h2 2  #w3	LNOOOQXO
h2 2  #w4	IPPPPPYP
h2 2  #x1	OOPPNPUP
h2 2  #x2	OOOPNPVP
h2 2  #x3	OOPPNPTP
h2 2  a	TOOOPPQO
h2 2  aunit	RNNONOXN
h2 2 and #02	SPPPPLNS
h2 2 and #exact	OPPPPPJW
h2 2 and #unit	MPPPPNQU
h2 2 and #w0	NPOPPOMX
h2 2 and a	RPPPNPRP
h2 2 and aunit	NPPPPQKW
h2 2 colon #exact	OPOPPOVM
h2 2 colon #unit	OOPPPQLV
h2 2 colon #w0	OPOPPPLX
h2 2 comma #exact	OOPPPOXK
h2 2 comma #unit	OOOPPNYM
h2 2 comma #w1	[OOPNNLP
h2 2 comma a	WPOPOKQP
h2 2 comma aunit	NOOPPUQN
h2 2 in #exact	OPPPPNUN
h2 2 in a	TPPPONOP
h2 2 line #02	SPPPPLQP
h2 2 line #unit	PPPPPNUO
h2 2 line #w0	OOPPOPUM
h2 2 on a	WPPPPJPP
h2 2 stop #02	WPOOOMOO
h2 2 stop #exact	OPPPPNUN
h2 2 stop #w1	QPPPSOMP
h2 2 with #0/00	PPPPPOHY
h2 2 with #02	PPOPOSKS
h2 2 with #exact	OPOPPSJT
h2 2 with #unit	RPOPPRFX
h2 2 with #w0	MOPOOSH[
h2 2 with #w1	GQPPPPZP
h2 2 with #w2	TNPPPSLO
h2 2 with a	QOOONSRO
h2 2 with aunit	ROPPPRJT
h2 3  #unit	PPPPPPKU
h2 3 with #exact	PPPPPOKW
h2 4 colon #unit	OPPPPOWL
h3 2  #02	TPPPOPNP
h3 3  #02	SOQOQPMO
h3 3  #04	NPPPMPVP
h3 3  #exact	MPPPNRWM
h3 3  #w2	PNNOQUPO
h3 3  aunit	SOOOOUKO
h3 3 and #exact	PPPPPOLV
h3 3 line #exact	PPPPPOKV
h3 3 stop #02	UPPPOKRP
h4   #w3	UPOPPPMP
h4 4  #0,0005	UPPPMPOP
h4 4  #0.003	UPOPNPOP
h4 4  #02	RPPPOTKP
h4 4  #03	[OPOMSHO
h4 4  #04	VOSOLPNO
h4 4  #05	WNQOMORM
h4 4  #unit	VOOPOSMN
h4 4  #w3	UOONOQOO
h4 4  #w4	WOOOORMO
h4 4 on #w3	OOPOOVOO
h4 4 with #05	WOOPOPOM
h4 4 with #exact	PPPPPPD\\
i0 false #0.02	LOPPPOPU
i0 false #01	HPPPPYPP
i0 false #02	DNPPP]QQ
i0 false #03	JTPPOTPP
i0 false #04	HRPPPWPP
i0 false #05	BRPPPOP]
i0 false #exact	UPPPPQLO
i0 false #unit	KKPPP^NO
i0 false #w2	LNPPPQPU
i0 false #w3	IQPPPWPP
i0 false #w5	MMPPPXPO
i0 false a	?OPPPbPP
i0 false aunit	KOPPPYOP
i0 false chatter	MWPPOOPP
i0 false chatter()	VKPPPPPP
i0 false detail	KXNPOPPP
i0 false detail()	F[PPOPPP
i0 false energy	JMOOOMFi
i0 false food()	:sLOLNOO
i0 false food2	F]OPOOPP
i0 false food3	I\\OPNPPP
i0 false measure	VNPPOPPO
i0 false seller	HYPPPPPP
i0 false unknown2	KUPPPPPP
i0 false unknown3	FZQPPPPP
i0 true #unit	TOPPPNPP
i0 true a	HPPPPXPP
i0 true detail	KXOPOPPP
i0 true detail()	JWPPPPPP
i0 true energy	INPPOKOa
i0 true food()	<iOOOOPO
i0 true food1	VKPPOPPP
i0 true food2	LWOPOPPP
i0 true food3	HYPPOPPP
i0 true unknown3	HXPPPPPP
i1 false #0,02	MHPPP\\PP
i1 false #0/00	MPPPPUPP
i1 false #04	OPPPOTOP
i1 false #05	SPPPOQPN
i1 false #exact	PNPPPSQP
i1 false #unit	MSOOOTOO
i1 false #w0	NSPPPQOP
i1 false #w1	ONOOOWNO
i1 false #w2	LSPPPTOP
i1 false #w5	NTPPPNPP
i1 false a	CQPPO_OO
i1 false asize	MNPPPVOP
i1 false aunit	HOOOO\\OO
i1 false chatter()	JXPPPOPP
i1 false chatter(-	OVOOOOPO
i1 false detail	QWNONOOO
i1 false detail(-	O_IONNOO
i1 false energy	UOPPPXOE
i1 false food()	[RKNNNOO
i1 false food(-	GbNPMNOO
i1 false food-)	[IPPNOPP
i1 false food2	USNOMNPO
i1 false food3	URMPNOPP
i1 false measure	KQOPOYOO
i1 false measure()	LLPPPYPP
i1 false measure(-	LZNPOOPO
i1 false milk()	MWPPOOPP
i1 false milk(-	NUPPOOPP
i1 false seller	PTPPONPP
i1 false seller(-	LWPPPOPP
i1 false unknown3	XLOPOOPP
i1 true #0/00	UOPPPLPP
i1 true #00	UNPPPNPP
i1 true #01	UPPPPMOP
i1 true #02	YNPPPKOP
i1 true #03	[LPPPKOP
i1 true #04	ZMPPOLOO
i1 true #05	_KPOOKON
i1 true #exact	WOPPPKOP
i1 true #unit	WLPPPRMO
i1 true #w0	XOPPPONL
i1 true #w1	UOPPPNOP
i1 true #w2	XQPPPJOP
i1 true #w3	YMPPPKOP
i1 true #w4	WLPPPMPP
i1 true a	ZOPPOIPP
i1 true aunit	XPPPPLNO
i1 true chatter	YNOOONOO
i1 true detail	YOMONNOO
i1 true detail()	XKPPOOPP
i1 true detail(-	OXMOONPP
i1 true energy	VOPPPLPP
i1 true food()	aKKNNNOO
i1 true food(-	MZNOONOO
i1 true food-)	VOOPNOPP
i1 true food1	[LOOONOO
i1 true food2	ZNNONNOO
i1 true food3	YLNPOOPO
i1 true measure	XQPPOJOO
i1 true measure(-	IXPPPPPP
i1 true unknown1	\`HOONMOO
i1 true unknown2	XOOOONOO
i1 true unknown3	^HOOONPO
i2 false #0/00	KOPPPWPP
i2 false #01	NOPPPTPP
i2 false #02	KTPPPSOP
i2 false #03	KRPPPSPP
i2 false #04	LVPPPNPP
i2 false #unit	OUPPPMPP
i2 false #w0	JQPPPVOP
i2 false detail	SPOPOOPP
i2 false detail(-	TSLPOOPP
i2 false food()	RYJNNOPP
i2 false food(-	WTJOONOO
i2 false measure	IPPPO[OO
i2 false measure()	MMPPPWPP
i2 false measure(-	TMPPPPPP
i2 false seller	NVPPPOPP
i2 true #01	VOPPPLPP
i2 true #02	TOPPPOOP
i2 true #w0	ONPPPWPM
i2 true #w1	NPPPPUNP
i2 true #w2	SNPPPROP
i2 true #w3	NPPPPTOP
i2 true a	XOPPPKPP
i2 true chatter	ZLOOONOO
i2 true detail	QSNPOOPP
i2 true detail()	VLPPPPPP
i2 true detail(-	URMPOOPP
i2 true food()	[MKOOOPP
i2 true food(-	XPMONNOO
i2 true food-)	VKPPPPPP
i2 true food--	TPPPMPPP
i2 true food1	UNPPOOPP
i2 true food2	[IOPOOPP
i2 true food3	VLPPOOPP
i2 true seller	SNPPPOPP
i2 true unknown1	WMPPONPP
i2 true unknown2	XKPPPOPP
i2 true unknown3	XLOOOOPO
i3 false #02	JTPPPRPP
i3 false a	HPPPPXPP
i3 false detail()	MUPPPOPP
i3 false detail(-	NVOPOOPP
i3 false food()	LXMPPPPP
i3 false food(-	F^NPOOPP
i3 false food1	LUPPPPPP
i3 false food2	HYPPPPPP
i3 false food3	LUPPPOPP
i3 false seller	KVPPPPPP
i3 false unknown3	JWPPPOPP
i3 true #02	LRPPPSPP
i3 true #exact	LPPPPXMP
i3 true #unit	MNPPPVOP
i3 true #w0	MPPPPTPP
i3 true #w2	KMPPPZOP
i3 true a	MPPPPTPP
i3 true chatter	TPOPOOPP
i3 true detail	TOOPOPPP
i3 true detail(-	LXOPOOPP
i3 true food()	TMOPPPPP
i3 true unknown2	YJPPPOPP
j^ bean	PUOPOOPP
j^ bread	PZLOMNOO
j^ cafe	QVOONNOO
j^ cereal	M]LONNOO
j^ cured	QUNOOOPP
j^ dish	Q]LOMMOO
j^ drink	TSMOOOPO
j^ egg	M\\LOONPO
j^ fish	NXNOPNOO
j^ fruit	QVMOOOOO
j^ grain	PSPNNROO
j^ meat	P\\JONNOO
j^ milk	RTMPONPP
j^ nut	SRNOOOPP
j^ sandwich	RZMOMMOO
j^ sauce	VONPOOPP
j^ shake	K]ONNNOO
j^ snack	NXNOONPO
j^ soup	N[MONNOO
j^ spice	XJOPPPPP
j^ sugar	VNOPOOPP
j^ sweet	Q[MOMNOO
j^ vegetable	TUMONNOO
j^ yogurt	LXNPOOPP
jadobo grain	PKOPVPPP
jaffogato cafe	OKXPOPPP
jaffogato sweet	NLVPPPPP
jaioli fruit	PTLPPPPP
jalmond egg	TONPNPPP
jalmond milk	OLOPWPPP
jamericano milk	OULPPPPP
jamti dish	PUPPKPPP
jantipasti cured	PNUPNPPP
jappam dish	PXOPJPPP
japple cheese	QUNPLPPP
japple nut	OVMPNPPP
japple spice	OMOPVPPP
japple sweet	PXOPJPPP
jasparagus potato	PUPPLPPP
javalakki nut	PMSPPPPP
javocado cheese	PSKPRPPP
javocado egg	PWKPOPPP
javocado grain	PMPPTPPP
javocado spice	OVMPNPPP
jayam grain	PKUPPPPP
jbacon cheese	PNNPTPPP
jbacon egg	PQLPSPPP
jbacon sandwich	PNPPSPPP
jbacon sugar	PUPPKPPP
jbacon vegetable	NNOPUPPP
jbagel cured	MNUPPPPP
jbagel fat	PUMPNPPP
jbagel fruit	VRKPNPPP
jbagel sauce	UTNPKPPP
jbakar bread	PPTPLPPP
jball cafe	PUPPLPPP
jbanana bread	PLPPUPPP
jbanana cafe	PWOPKPPP
jbanana cereal	ONLPWPPP
jbanana fruit	OWLPNPPP
jbanana milk	PULPPPPP
jbanana nut	PXLPMPPP
jbanana sweet	SMNPSPPP
jbao meat	OTPPLPPP
jbao sweet	OMTPPPPP
jbao vegetable	PMNPUPPP
jbar cereal	PNLPVPPP
jbar sugar	UMMNSPPP
jbar sweet	PKZPLPPP
jbarra dish	PVPPJPPP
jbath sauce	PVNPLPPP
jbath snack	PULPPPPP
jbean bread	PSLPRPPP
jbean cafe	PLOPUPPP
jbean grain	OKORUPPP
jbean sauce	PWMPLPPP
jbeef dish	OOMPVPPP
jbeef grain	POMPUPPP
jbeef sauce	PKNPWPPP
jbeef vegetable	PJLP[PPP
jbeehoon cured	OVLPPPPP
jbeer meat	PUOPLPPP
jbeignet sugar	ULQPNPPP
jbenedict egg	PKUPPPPP
jbento dish	SKWPLPPP
jbento grain	PJWPOPPP
jbento meat	PNQPQPPP
jbento vegetable	MOSRNPPP
jberry fruit	PLTPQPPP
jbhaat drink	PULPOPPP
jbhaat grain	SOLPRPPP
jbhaji bread	OMVPNPPP
jbhaji fat	NTOOOPPP
jbhurji bread	PYIPOPPP
jbhurji egg	PLTPPPPP
jbhurji vegetable	PKUPPPPP
jbibimbap dish	PNSPOPPP
jbibimbap egg	OMOTPPPP
jbibimbap sauce	PKXPMPPP
jbing milk	PUKPOPPP
jbing vegetable	PLVPOPPP
jbiryani dish	PPXPHPPP
jbiryani grain	POUPLPPP
jbiryani sauce	O\\GPMPPP
jbiscuit cured	PTMPPPPP
jbiscuit dish	PTOPLPPP
jbite cured	PMUPNPPP
jblt bread	PMUPNPPP
jblt cured	OKVPPPPP
jboard cheese	PLWPMPPP
jbokkeum grain	PULPOPPP
jbol grain	OLUPPPPP
jbone meat	OOMPUPPP
jborscht sauce	PTMPOPPP
jbournvita milk	PJVPPPPP
jbowl bean	PJ[PLPPP
jbowl bread	NSKUPPPP
jbowl cereal	OKYPNPPP
jbowl cheese	PIVPQPPP
jbowl dish	RNUPKPPP
jbowl egg	PMSPQPPP
jbowl fish	NNUPPPPP
jbowl fruit	OHYPPPPP
jbowl grain	NGXRSPPP
jbowl meat	PITPTPPP
jbowl nut	PG[POPPP
jbowl sauce	PISPTPPP
jbowl soup	PPUPLPPP
jbowl vegetable	ND\`POPPP
jbowl yogurt	PIWPPPPP
jbox sauce	OLVPPPPP
jbread fat	PTOPNPPP
jbread fruit	OMQPTPPP
jbread vegetable	OTOPNPPP
jbreast dish	PMNPUPPP
jbreast grain	PWOOLPPP
jbrew sauce	PULPPPPP
jbrisket grain	PLOPUPPP
jbroccoli grain	OTMROPPP
jbroccoli sauce	PWPPJPPP
jbroccoli vegetable	PVNPLPPP
jbrown sandwich	PSOPNPPP
jbrowny sweet	PYKPLPPP
jbruschetta vegetable	PNTPNPPP
jbuchu vegetable	PVPPJPPP
jbun fat	MUMPQPPP
jbun vegetable	QLSOPPPP
jbungeoppang sweet	POUPLPPP
jburger bean	QMSRMPPP
jburger bread	LMVTNPPP
jburger meat	SLRQNPPP
jburger potato	RULPMPPP
jburger sandwich	NLVPPPPP
jburger sweet	VMNPPPPP
jburger vegetable	QPQPOPPP
jburrata vegetable	PVOPLPPP
jburrito fish	PRLPSPPP
jburrito grain	PJUPRPPP
jburrito meat	PMYPJPPP
jburrito sauce	RJVRMPPP
jburrito snack	OVLPOPPP
jburrito vegetable	POTPLPPP
jbutter bread	LNOPWPPP
jbutter cafe	PUPPLPPP
jbutter egg	PVOPLPPP
jbutter meat	POLPUPPP
jbutter snack	RLPPSPPP
jbutter sweet	RMMPTPPP
jcabbage sauce	PROPOPPP
jcake cafe	PONPSPPP
jcake dish	MRNQQPPP
jcake nut	TVKMOPPP
jcake potato	PLUPOPPP
jcake sandwich	UQOPLPPP
jcalzone cheese	PLUPOPPP
jcamembert bread	PUNPMPPP
jcandy fruit	PMNPVPPP
jcantaloupe fruit	PUOPMPPP
jcappuccino cafe	TOKPRPPP
jcappuccino milk	PNWPLPPP
jcaramel nut	PMNPUPPP
jcaramel sweet	OMMPWPPP
jcarbonara cured	PMSPPPPP
jcarrot sauce	PYOPIPPP
jcarrot vegetable	NNMOZOOO
jcart sandwich	PPVPJPPP
jcelery nut	PVMPMPPP
jcelery sauce	MTOSMPPP
jcereal cereal	PLTPQPPP
jcereal fruit	SNLPSPPP
jcereal milk	PWJRMPPP
jcevich fish	POVPKPPP
jchai sauce	PKWPNPPP
jchai sugar	OTLPQPPP
jchapati dish	OUPPLPPP
jchapati vegetable	PYLPMPPP
jchawal grain	PIWPPPPP
jcheerio milk	PVKPOPPP
jcheese bread	QHUPSPPP
jcheese cheese	PI[PMPPP
jcheese cured	OYHPPPPP
jcheese dish	SFNQXPPP
jcheese egg	POMPSPPP
jcheese fat	NONQTPPP
jcheese fruit	QULPOPPP
jcheese meat	OOMPVPPP
jcheese sandwich	MMWPPPPP
jcheese sauce	RJLPXPPP
jcheese spice	PVNPLPPP
jcheese sweet	MLSPUPPP
jcheese vegetable	QNKPWPPP
jcheeseburger meat	POSPNPPP
jcheeseburger potato	OXJPOPPP
jcheesecake fruit	NUNPPPPP
jcheesecake sweet	MLTPSPPP
jchef dish	PMNPUPPP
jchicken cured	PKNPXPPP
jchicken dish	PSLPRPPP
jchicken grain	NYIPPOOP
jchicken meat	QLPOTPPP
jchicken sauce	PKPPUPPP
jchicken soup	PLNPVPPP
jchicken vegetable	PPLPUPPP
jchickpea dish	PLOPUPPP
jchikuzenni grain	PUOPLPOQ
jchilaquile egg	PXIPPPPP
jchili bean	PMUPNPPP
jchili grain	PQLPSPPP
jchili vegetable	PPLPUPPP
jchinese dish	PLTPPPPP
jchip dish	PSPPNPPP
jchip fish	ROLPSPPP
jchip fruit	OUNPNPPP
jchip nut	PKNPWPPP
jchip sauce	OVQPKPPP
jchip sweet	PLMPWPPP
jchip vegetable	PUKPPPPP
jchirashi dish	SOTPIPPP
jchirashi fish	PMXPLPPP
jchocolate milk	QMOPSPPP
jchocolate nut	SINPWPPP
jchocolate sweet	RIQRSPPP
jchoi grain	PVMPMPPP
jchop potato	NVMPOPPP
jchop vegetable	PTMPOPPP
jchow vegetable	PLTPPPPP
jchurro sweet	PSMPPPPP
jchutney cafe	OWPPKPPP
jcider fruit	NPVPMPPP
jcinnamon cereal	PMOPSPPP
jclam spice	POLPUPPP
jcob egg	PVMPMPPP
jcocoa sweet	PUJPQPPP
jcoconut sweet	PNNPUPPP
jcoffee bread	PUPPKPPP
jcoffee cafe	OJSPUPPP
jcoffee sauce	NXLQNPPP
jcoffee vegetable	MSPPPPPP
jcoleslaw sauce	PLTPPPPP
jcongee bread	PTLPPPPP
jcongee cured	PSOPNPPP
jcooked grain	PKPPUPPP
jcooky milk	RSNPNPPP
jcorn bread	UKOPRPPP
jcornflake milk	PYJPNPPP
jcorona fruit	PVMPMPPP
jcortado sweet	LUPPPPPP
jcosta cafe	PKPPUPPP
jcouscous vegetable	PWLPNPPP
jcrab sauce	PPMPTPPP
jcracker cafe	PXLPLPPP
jcracker cheese	PXKPMPPP
jcream cafe	PKQPTPPP
jcream sweet	PUNPMPPP
jcream vegetable	PJPPVPPP
jcrepe sauce	POVOMPPP
jcrepe sugar	ONTPOPPP
jcrepe sweet	PPUPKPPP
jcrisp sweet	PWNPKPPP
jcroissant cafe	NWOPMPPP
jcrumble sweet	MXKSMPPP
jcrunchy nut	PMOPTPPP
jcuisine dish	POMPUPPP
jculture cheese	PLOPUPPP
jcup soup	PNMPUPPP
jcupbap dish	PNTPNPPP
jcurry bread	PUKPPPPP
jcurry egg	PHVPRPPP
jcurry grain	RWHPPPPP
jcurry meat	RMPOSPPP
jcurry nut	PNTPOPPP
jcurry potato	SMQPPPPP
jcurry vegetable	OSOSLPPP
jdabeli potato	PPMPSPPP
jdakbal dish	PUPPLPPP
jdakgalbi cheese	PTNPMPPP
jdal bread	QTNPNPPP
jdal dish	PTOPNPPP
jdal fat	POSPNPPP
jdal grain	M[IQNPPP
jdal meat	PUMPMPPP
jdalia milk	PUOPMPPP
jdaliya vegetable	PLUPOPPP
jdate nut	OVIPRPPP
jdaz cafe	PLPPTPPP
jdeal sandwich	PPWPKPPP
jdeopbap dish	SLTPMPPP
jdhansak grain	PVJPPPPP
jdhokla sauce	PROPOPPP
jdigestive cafe	LVPPNPPP
jdinner grain	PLVPOPPP
jdinner sauce	PJWPOPPP
jdinosaur cafe	PKVPPPPP
jdip meat	PLTPPPPP
jdip snack	PTNPNPPP
jdomino drink	PVPPJPPP
jdon dish	UOOPMPPP
jdon grain	PJVPQPPP
jdoodh milk	PLTPPPPP
jdosa dish	PZKPKPPP
jdosirak meat	ONWPLPPP
jdoughnut cafe	PSSPJPPP
jdoughnut sugar	RKRPRPPP
jduck sandwich	UNPPNPPP
jdumpling sauce	PYIPOPPP
jdumpling sweet	WMOPNPPP
jdumpling vegetable	QVJPOPPP
jedamame alcohol	OTOPNPPP
jegg bean	PXOPJPPP
jegg bread	NUJPTPPP
jegg cafe	PVOPLPPP
jegg cheese	QTLPPPPP
jegg cured	PQMOSPPP
jegg dish	NSMPRPPP
jegg drink	PSRPKPPP
jegg egg	OJUPSPOP
jegg fish	PQJPUPPP
jegg fruit	RTKPOPPP
jegg grain	SNONSPPP
jegg meat	QUNPMPPP
jegg sauce	OUMPPPPP
jegg vegetable	PQJPVPPP
jeggplant grain	PQMPRPPP
jempanada vegetable	OJVPPPPP
jenchilada vegetable	PLTPPPPP
jenergy nut	PNSPOPPP
jfafda dish	PTPPLPPP
jfalafel nut	PRNPPPPP
jfalooda sugar	PPMPSPPP
jfan dish	PNUPMPPP
jfan egg	PLTPPPPP
jfan grain	PIZPNPPP
jfan meat	PPKPUPPP
jfattoush vegetable	PMVPMPPP
jfinger bean	PVOPLPPP
jfish dish	OJOPXPPP
jfish grain	PLOPVPPP
jfish snack	PKVPPPPP
jfish vegetable	PWNPLPPP
jfishcake vegetable	PVLPOPPP
jflake fruit	PTNPNPPP
jflake milk	RVKONPPP
jfloat sweet	PKVPPPPP
jfoam cafe	PLPPUPPP
jfog cafe	PLSPQPPP
jfrappuccino milk	PMUPOPPP
jfrappuccino sweet	PMVPMPPP
jfried dish	PMOPTPPP
jfruit nut	PNPPSPPP
jfruit sauce	PLPOVPPP
jfry drink	PWMPLPPP
jga dish	PNVPMPPP
jgammon fruit	PUMPNPPP
jgao meat	PMVPMPPP
jgarlic grain	PLPPTPPP
jgelato nut	PJWPOPPP
jgin alcohol	OKNPYPPP
jginger cafe	PNPPSPPP
jginger vegetable	PNNPTPPP
jgnocchi sauce	PURPJPPP
jgnocchi vegetable	PVJPPPPP
jgo dish	SOOPOPPP
jgo sweet	PNXPJPPP
jgohan soup	PUNPMPPP
jgousto meat	PPKPUPPP
jgozleme fruit	PTLPPPPP
jgranola fruit	OUNPNPPP
jgranola milk	PWKPOPPP
jgranola nut	PPTPMPPP
jgranola sugar	PTPPMPPP
jgranola yogurt	PTMPOPPP
jgrape cafe	PKPPVPPP
jgreen drink	PMPPSPPP
jgreen sauce	PIPOXPPP
jgrey milk	PTLPPPPP
jgrill meat	PMWPMPPP
jguacamole dish	PUPPLPPP
jguan snack	PLOPVPPP
jgukbap grain	ONWPLPPP
jgumbo grain	PXIOQPPP
jgyro potato	MMSSPPPP
jgyro sauce	PKWPOPPP
jhaidilao meat	PPTPLPPP
jhaidilao vegetable	POVPKPPP
jhalloumi grain	PWMPLPPP
jham sauce	PNNPUPPP
jhash sauce	PVLPNPPP
jhash vegetable	PMVPMPPP
jhiyayakko bean	PSPPMPPP
jhobnob cafe	NUMPOPPP
jhole sauce	PTOPNPPP
jhoney nut	PWOPKPPP
jhoneycomb sweet	TPPPLPPP
jhorlick milk	OJXPOPPP
jhoroyoi fruit	PLWPMPPP
jhotdog cured	PKVPPPPP
jhsp spice	POTPMPPP
jhummus bread	PTNPNPPP
jhummus vegetable	OVMPOPPP
jicecream fruit	OTKPRPPP
jiced cafe	PLOPWPOP
jitame grain	PSMPPPPP
jjack snack	POMPUPPP
jjagariko snack	PPXPHPPP
jjalna yogurt	PMOPUPPP
jjapchae dish	PPSPMPPP
jjapchae vegetable	PLUPNPPP
jjatz sauce	PUPPLPPP
jjelly bread	ONQPRPPP
jjelly fruit	ONVPMPPP
jjelly nut	OMXONOPP
jjelly sweet	OVNPMPPP
jjerry fruit	PNNPTPPP
jjjigae grain	PWIPOROP
jjjigae soup	ONWPLPPP
jjuice drink	KNWPPPPP
jjuice fruit	NE]PPPPP
jjuice spice	PKZPMPPP
jjuice vegetable	PE]PNPPP
jk milk	PULPPPPP
jkachang sugar	PPUPKPPP
jkadhi dish	PUPPKPPP
jkaisendon fish	POUPLPPP
jkalguksu fish	PLTPPPPP
jkatsu vegetable	PQLPSPPP
jkebab vegetable	PMNPUPPP
jkhichdi dish	PPUPLPPP
jkimbap bread	TOPPMPPP
jkimbap egg	PLWPNPPP
jkimbap shake	PUNPMPPP
jkimchi bean	PMNPUPPP
jkipper bread	PWNPKPPP
jkiwi fruit	PMMPVPPP
jkombucha spice	PNUPMPPP
jkronenbourg alcohol	PNOPTPPP
jkueh nut	NOXPKPPP
jkueh vegetable	PJVPPPPP
jkulcha dish	PVMPNPPP
jlacroix fruit	POLPVPPP
jlaksa dish	SLRPOPPP
jlaksa grain	PLXPMPPP
jlaksa soup	OPLQUPPP
jlamb potato	PVMPNPPP
jlasagna vegetable	QULPNPPP
jlassi fruit	LNVPOPPP
jlassi yogurt	PHXPPPPP
jlatte cafe	SMTPNPPP
jlatte fruit	OXKPOPPP
jlatte milk	PHXPPPPP
jlatte nut	PKVPPPPP
jlatte sauce	OLWQNPPP
jlatte sugar	PZDPSPPP
jlatte sweet	RZJPJPPP
jlatte vegetable	VLNPPPPP
jlemak dish	PUQPKPPP
jlemak fish	NONVPPPP
jlemon cafe	PLPPTPPP
jlemon drink	PMPPTPPP
jlemon spice	PLOPUPPP
jlentil cheese	PUMPNPPP
jlentil dish	PMNPUPPP
jlettuce sauce	PVLPNPPP
jlime drink	PKOPVPPP
jluwei vegetable	POUPLPPP
jmac dish	PLPPTPPP
jmac potato	TPPLPPPP
jmackerel bread	PXOPJPPP
jmaggi egg	PULPPPPP
jmagnum nut	PPTPLPPP
jmalantou bean	PNLPUPPP
jmalatang grain	OMVPMPPP
jmalatang vegetable	PKVPOPPP
jmalibu drink	PMPPTPPP
jmango fruit	TRMPNPPP
jmargherita vegetable	PLUPOPPP
jmarinara grain	NLWPPPPP
jmartini cafe	POUPLPPP
jmary drink	PPLPTPPP
jmash potato	PKUPPPPP
jmash vegetable	PZLPKPPP
jmatcha milk	PMSPPPPP
jmatcha sauce	OKUQPPPP
jmate sweet	PPTPLPPP
jmayonnaise bread	OPNPTPPP
jmayonnaise dish	PKOPVPPP
jmayonnaise potato	PLPPTPPP
jmayonnaise vegetable	OWMPMPPP
jmcmuffin potato	RULNPPPP
jmcnugget sauce	PSOPMPPP
jmeal dish	ULPPOPPP
jmeal drink	PJWPPPPP
jmeal grain	NMVPNPPP
jmeal potato	PNSPPPPP
jmeatball dish	PIUPRPPP
jmeatball grain	PWIPPPPP
jmeatball sauce	PLNPVPPP
jmee dish	QNSPNPPP
jmee egg	PLUPOPPP
jmee meat	POVPLPPP
jmelon cured	PTLPOPPP
jmelon fruit	PVNPLPPP
jmelt bread	RLQPQPPP
jmelt sandwich	POTPMPPP
jmess fruit	POTPMPPP
jmi bread	PMVPMPPP
jmian egg	PJWPOPPP
jmian soup	NNWRKPPP
jmilk cafe	PNNPVPPP
jmilk fruit	OXJPOPPP
jmilk milk	OIXPPPPP
jmilk nut	PUOPLPPP
jmilk sauce	PKNPWPPP
jmilk sugar	OWPPIPPP
jmilk sweet	SOKNUPPP
jmilkshake sauce	PHXPPPPP
jmilkshake sweet	PMRPQPPP
jmillet dish	PJNPXPPP
jmimosa alcohol	NPVPLPPP
jmimosa drink	PKVPOPPP
jmince bread	PVLPMPPP
jmince dish	PUNPMPPP
jmince grain	PVMPMPPP
jminestrone grain	OLUPOPQO
jmix nut	PMUPOPPP
jmiyeokguk grain	PTNPNPPP
jmojito drink	POVPKPPP
jmojito sugar	PPUPLPPP
jmomo sauce	OYJPNPPP
jmuesli milk	PVLPNPPP
jmuesli yogurt	OVMPNPPP
jmuffin cafe	PUOPLPPP
jmuffin cheese	PKUPQPPP
jmuffin fruit	PLQPUPPP
jmushroom vegetable	POKPVPPP
jmussel bread	OUMPNPPP
jnacho meat	SPIPUPPP
jnaengmyeon egg	PKUPPPPP
jnaengmyeon meat	PULPPPPP
jneck meat	VONPMPPP
jnespresso sweet	PPMPTPPP
jnoodle bean	PMUPNPPP
jnoodle cheese	PTMPPPPP
jnoodle dish	QNOPSPPP
jnoodle egg	PXKPMPPP
jnoodle grain	MOVPNPOP
jnoodle milk	PKUPPPPP
jnoodle sauce	QOMOTPPP
jnoodle vegetable	NNSPRPPP
jnut milk	QSNPNPPP
jnut nut	PIPPXPPP
jnut sweet	PONPTPPP
jo dish	PNVPMPPP
joat cafe	NPOPUPPP
joat cereal	PMWPMPPP
joat egg	OOTPPPPP
joat fruit	OQSPMPPP
joat milk	ORTOMPOP
joat powder	PWMPMPPP
joat spice	PSPPNPPP
joat sugar	PKPPUPPP
joat sweet	RKQPRPPP
joatcake cheese	OWLPNPPP
joatmeal bean	PVKPPPPP
joatmeal cereal	PLVPPPPP
joatmeal egg	PTKPRPPP
joatmeal fruit	P]FPOPPP
joatmeal milk	PE]POPPP
joatmeal nut	PVLPOPPP
joatmeal sugar	MWNPNPPP
joatmeal sweet	WMNPOPPP
joatmeal vegetable	RSKPPPPP
jokonomiyaki meat	PPTPMPPP
jokonomiyaki vegetable	OLVPOPPP
jomelette bean	PJVPPPPP
jomelette bread	PZJPMPPP
jomelette cheese	PVIPRPPP
jomelette cured	SUJPOPPP
jomelette egg	OKUPQPPP
jomelette fat	PLOPUPPP
jomurice grain	PPLPTPPP
jone sweet	POLPUPPP
jonigiri vegetable	PJVPPPPP
jonion grain	PTOPMPPP
jonion sauce	PKNPXPPP
jovaltine milk	PLTPPPPP
joyakodon dish	PNTPNPPP
joyster snack	PMOPTPPP
jozoni sweet	PMSPPPPP
jpadang dish	PLVPNPPP
jpaella fish	PLTPPPPP
jpalmer cafe	PKUPPPPP
jpancake dish	PVOPKPPP
jpancake fruit	OWLPNPPP
jpancake sauce	PNTPOPPP
jpancake sugar	OZHPPPPP
jpaneer bread	PVLPOPPP
jpani sugar	PLUPPPPP
jpani sweet	POSPNPPP
jpanini cheese	PPTPMPPP
jpao spice	PPMPSPPP
jpapaya fruit	QTNPNPPP
jparfait cereal	PLVPNPPP
jparfait fruit	PLUPPPPP
jparfait yogurt	NNWPNPPP
jparmesan grain	PSMPPPPP
jparmi potato	PUNPMPPP
jparotta dish	PVOPKPPP
jpasta bread	OUNPNPPP
jpasta grain	PKVPNPPP
jpasta meat	OWKPOPPP
jpastrami bread	POLPUPPP
jpatty bread	OWKOOPPP
jpatty egg	PRNPPPPP
jpav bread	PHYPOPPP
jpav dish	PGYPPPPP
jpav sauce	OJXPOPPP
jpeach cafe	PLPPTPPP
jpeach drink	OJSPSPPP
jpeach fruit	PKPPUPPP
jpeach sauce	PUPPLPPP
jpeanut dish	VONPMPPP
jpecan cafe	PLPPUPPP
jpelau dish	OOVPLPPP
jpenguin cafe	MUPPOPPP
jpenne sauce	PXMPKPPP
jpenyet grain	MSNSOPPP
jpepper dish	NMMPXPPP
jpepper grain	RKUOPPPP
jpepper sauce	PTNPNPPP
jpernil dish	PTOPMPPP
jpho soup	SKRPQPPP
jpickle snack	OUPPLPPP
jpie potato	MMWPPPPP
jpie sauce	PXLPLPPP
jpie vegetable	O\\HPMPPP
jpierogi sauce	PTMPPPPP
jpig cured	PLUPPPPP
jpilgrim dish	PNNPSPPP
jpineapple alcohol	PMPPSPPP
jpita sauce	PRPPNPPP
jpizza bread	OKUPQPPP
jpizza cured	PJTPRPPP
jpizza meat	OTPPMPPP
jplate dish	PKUPPPPP
jplate grain	PLUPPPPP
jplate vegetable	PLPPSPPP
jplatter bread	PMUPOPPP
jploughman vegetable	PIWPPPPP
jpoha cafe	PVMPMPPP
jpok dish	PPUPLPPP
jpoke grain	OJUQSOPP
jpoke vegetable	PKSPRPPP
jpongal dish	PVNPLPPP
jpop milk	PVKPOPPP
jpopcorn fat	ONMRTPPP
jpoppi fruit	POLPUPPP
jpork dish	OJNO[OPP
jpork meat	PMOPUPPP
jpork potato	PRLPRPPP
jpork soup	PMPPTPPP
jpork vegetable	PMOPTPPP
jpot grain	POUPLPPP
jpot nut	PUMPOPPP
jpot vegetable	NOXPKPPP
jpotato bean	PTIPTPPP
jpotato fish	PTLPPPPP
jpotato potato	PISPTPPP
jpotato sandwich	PLPPTPPP
jpotato sauce	OKNRVPPP
jpotato soup	PKOPUPPP
jpotato vegetable	QVNPLPPP
jpoutine potato	PLVPOPPP
jpoutine sauce	PNUPNPPP
jppang egg	PLTPPPPP
jprata dish	PTNPNPPP
jpretzel sweet	OMOPUPPP
jpringle sauce	PSKPRPPP
jproffee shake	PKUPQPPP
jprosciutto fruit	OTOPNPPP
jpudding cafe	PLOPTPPP
jpudding fruit	PXIPOPPP
jpudding milk	PGXPRPPP
jpudding nut	PGZPPPPP
jpudding sauce	OWLPNPPP
jpudding sweet	PQTPLPPP
jpumpkin dish	PJPPVPPP
jpumpkin grain	PKOPVPPP
jpupusa bean	PLRPRPPP
jpuri dish	QUPPKPPP
jpuri sweet	PTPPLPPP
jquesadilla bread	PLTPRPPP
jquesadilla sauce	PYIPNPPP
jquich vegetable	NWNPNPPP
jquinoa bean	PWLPMPPP
jquinoa vegetable	PRMPQPPP
jraita yogurt	PLTPOPPP
jramen soup	PNMQTPPP
jramyeon egg	OWJPPPPP
jranchero sauce	PLSPQPPP
jratatouille vegetable	PRWPGPPP
jravioli fat	PLUPPPPP
jravioli vegetable	PMVPMPPP
jraw vegetable	PNKPWPPP
jreese sweet	VNOPMPPP
jrefresher fruit	PPUPKPPP
jreuben cheese	PPSPMPPP
jreuben cured	PLTPPPPP
jreuben vegetable	PTNPOPPP
jrhubarb yogurt	PVPPKPPP
jrib bean	PTMPPPPP
jrib grain	PLOPUPPP
jrib vegetable	PUMPNPPP
jrice bean	OVLPPPPP
jrice cheese	PNOPTPPP
jrice cured	TLQPPPPP
jrice egg	QPUPJPPP
jrice fish	PTOPMPPP
jrice grain	OGXORPQP
jrice meat	PQSPMPPP
jrice milk	PLOPVPPP
jrice nut	PKUPPPPP
jrice snack	PWPPJPPP
jrice soup	NWNPNPPP
jrice spice	QTLNRPPP
jrice vegetable	QTPPMPPP
jricotta fruit	PULPPPPP
jrisotto grain	PNLPWPPP
jrisotto vegetable	PNSPOPPP
jroasted grain	PUKPOPPP
jroasted nut	PMOPTPPP
jrojak bread	PMUPNPPP
jroll bread	NHWPTPPP
jroll cured	QKWPOPPP
jroll fat	NQPROPPP
jroll grain	OJ[PNPPP
jroll meat	PMSPQPPP
jroll nut	OTNPPPPP
jroll sweet	ORMPSPPP
jrooibo cafe	PKPPUPPP
jroti dish	NXPPLPPP
jroti fat	NSNQPPPP
jroti vegetable	OXNPLPPP
jruffle cheese	PMOPTPPP
jrye snack	PJPPVPPP
jryvita sauce	PUMPMPPP
jsabzi dish	PTNPNPPP
jsake alcohol	MOTPPPPP
jsalad alcohol	QULONPPP
jsalad bean	OLYPMPPP
jsalad bread	OUHRRPPP
jsalad cafe	PXMPLPPP
jsalad cheese	OE\\QPPPP
jsalad cured	OPJTSPPP
jsalad dish	PRNPRPPP
jsalad drink	QRNPOPPP
jsalad egg	PLUPOPPP
jsalad fat	PIVPQPPP
jsalad fish	PGXPQPPP
jsalad fruit	NMZPKPPP
jsalad grain	ONVRMPPP
jsalad meat	POTPNPPP
jsalad nut	NLYONPPP
jsalad potato	ONTPOPPP
jsalad sandwich	POLPUPPP
jsalad sauce	PFVOUPPP
jsalad sweet	PMMPVPPP
jsalad vegetable	OFXRROOO
jsalmon grain	PXLPNPPP
jsalmon spice	PLPPTPPP
jsalt cafe	PLPPTPPP
jsambar dish	PKVPOPPP
jsambar sauce	PTOPNPPP
jsamgyeopsal vegetable	PSNPOPPP
jsandwich bread	OG\\PQPOP
jsandwich cafe	PZJOKPPP
jsandwich cheese	PFUPUPPP
jsandwich cured	ME]PRPPP
jsandwich dish	SNSONPPP
jsandwich drink	RTNPMPPP
jsandwich egg	PIYPNPPP
jsandwich fat	PJVPPPPP
jsandwich fruit	OQTPLPPP
jsandwich meat	NMVPOPPP
jsandwich sauce	PG[POPPP
jsandwich snack	RYKPKPPP
jsangria sandwich	WONPMPPP
jsatay grain	PUOPLPPP
jsauce meat	PLNPVPPP
jsauce sauce	PMOPTPPP
jsauce sweet	PUNPMPPP
jsausage bean	PVNPLPPP
jsausage dish	PONPTPPP
jsausage potato	PUJPQPPP
jsausage sandwich	NOOOWOOO
jsausage vegetable	PQNPQPPP
jsauteed vegetable	PLPPTPPP
jscallop spice	PKWPOPPP
jscampi dish	PMPPSPPP
jscone sugar	PWMPMPPP
jset bread	OLVPPPPP
jset cafe	PKUPPPPP
jset grain	PIWPPPPP
jshabu meat	PLUPOPPP
jshabu vegetable	PLUPPPPP
jshake drink	OH[PNPPP
jshake fruit	QKVOOPPP
jshake milk	PD\\PPPPP
jshake powder	PJXPOPPP
jshake shake	PLRPSPPP
jshake sweet	PMWPLPPP
jshakshuka bread	PVKPOPPP
jshakshuka egg	PLTPPPPP
jshandy alcohol	NOWPLPPP
jshaobing sandwich	PVOPJPPP
jshish grain	PUNPNPPP
jshogayaki grain	PKWPNPPP
jshreddy milk	PSNPPPPP
jshrimp alcohol	PVLPOPPP
jshrimp dish	PJOPYPPP
jshrimp fish	PNMPVPPP
jshrimp nut	PJSPSPPP
jsilverside sauce	PVNPLPPP
jsiumai dish	RTNPLPPP
jsizzle cured	PMSPPPPP
jsizzle sandwich	PMUPMPPP
jskyr fruit	PXKPNPPP
jslice nut	PWIPOPPP
jslice sweet	LNUPQPPP
jslider meat	PNVPMPPP
jsmoothy cereal	PNVPMPPP
jsmoothy drink	THSPQPPP
jsmoothy fruit	RC]PNPPP
jsmoothy milk	PHXPPPPP
jsmoothy nut	PD\\PPPPP
jsmoothy powder	PHTPUPPP
jsmoothy sugar	PIWPPPPP
jsmoothy vegetable	RHYPNPPP
jsmoothy yogurt	PJWPPPPP
jsmore sweet	PL[PJPPP
jsnapple fruit	PKOPVPPP
jsoda sweet	NPUPMPPP
jsomaek alcohol	OOTPOPPP
jsorbet fruit	PLVPNPPP
jsotteok dish	WPOPKPPP
jsoup bread	NcFOJPPP
jsoup dish	PNQQRPPP
jsoup egg	QPRONPPP
jsoup fruit	QITPRPPP
jsoup sandwich	PVNPKPPP
jsoup soup	MQVQLPPP
jsoup sweet	UOMPOPPP
jsoup vegetable	NJ[PNPPP
jsourdough fat	PTOPMPPP
jsoy meat	PNNPTPPP
jsoyjoy fruit	POVPKPPP
jspider sweet	PKUPPPPP
jspinach sweet	PWMPLPPP
jspinach vegetable	PJNPXPPP
jsplit sweet	OLXPMPPP
jspoon shake	PTOPNPPP
jspread cheese	PJPPVPPP
jspritzer alcohol	PNVPLPPP
jsquare dish	TPOPNPPP
jsquash dish	PMOPUPPP
jsquid potato	PSMPOPPP
jsquid sauce	PULPPPPP
jsteak grain	OVLPNPPP
jsteak meat	PMMPVPPP
jsteak potato	SUNMMPPP
jsteak vegetable	P\\KPLPPP
jstew dish	LUMSOPPP
jstew grain	OWJPPPPP
jstick snack	PTOPMPPP
jstirfry fat	PLTPPPPP
jstirfry grain	OXIQOPPP
jstirfry nut	PLTPPPPP
jstirfry sauce	PLUPPPPP
jstirfry soup	PPVPJPPP
jstirfry vegetable	PGUPTPPP
jstrawberry fruit	RMMPTPPP
jstrawberry shake	PMPPSPPP
jstroopwafel cafe	KVOPPPPP
jstuffing vegetable	PSMPOPPP
jsuan bread	PTLPPPPP
jsub cured	PMVPNPPP
jsub vegetable	PMQPSPPP
jsugar cafe	ONMPVPPP
jsukiyaki egg	PVJPPPPP
jsum dish	PIVPQPPP
jsundae sweet	TLTMPPPP
jsupper dish	PLUPNPPP
jsupper snack	PMUPNPPP
jsushi dish	PIRPTPPP
jsushi fruit	VLOPPPPP
jsushi vegetable	PRKPTPPP
jsweet yogurt	PLPPTPPP
jswiss bread	OMNPVPPP
jswordfish vegetable	PULPOPPP
jsyrup sugar	PKPPUPPP
jtabbouleh grain	PMUPNPPP
jtaco bread	PJVPQPPP
jtaco cheese	PLWPNPPP
jtaco fish	OMVPNPPP
jtaco fruit	RKTPPPPP
jtaco meat	PNLPVPPP
jtaco vegetable	OLWPNPPP
jtagine grain	OVLPOPPP
jtaiyaki sweet	NOVPMPPP
jtam fruit	PNOPTPPP
jtamale meat	OMVPOPPP
jtanghulu fruit	PNTPMPPP
jtanghulu sweet	OLUPOPPP
jtea cafe	NKTQRPPP
jtea fruit	PJXPNPPP
jtea grain	VNMPPPPP
jtea milk	NYKQNPPP
jteishoku soup	PJWPPPPP
jtempeh grain	PWMPLPPP
jtequila alcohol	PTPPLPPP
jthai grain	SKRPPPPP
jthali bread	PD\\PPPPP
jthali dish	NOUPOPPP
jthali sauce	PLTPPPPP
jthali snack	PIWPPPPP
jthin egg	PUMPNPPP
jtikka spice	PMUPOPPP
jtiramisu vegetable	PLTPPPPP
jtkg egg	PKUPPPPP
jtoast bread	OC_PPPPP
jtoast cafe	RTPPIPPP
jtoast cured	STLMQPPP
jtoast drink	PTNPNPPP
jtoast fat	QUMOOPPP
jtoast fruit	QTLPPPPP
jtoast nut	PVNPOOPP
jtoast soup	PTMPOPPP
jtoast sugar	N[JPOOPP
jtoasty cheese	RIUPOPPP
jtoasty cured	PKVPOPPP
jtofu bean	PITPSPPP
jtofu bread	OTOPNPPP
jtofu grain	PZHPNPPP
jtofu sauce	NOVPNPPP
jtomato cheese	PSJPSPPP
jtomato dish	QKOPVPPP
jtomato egg	PLPPUPPP
jtomato fat	PQTPLPPP
jtomato grain	PLNPVPPP
jtomato soup	PLOPTPPP
jtonic drink	PPKPUPPP
jtorta meat	LNVPPPPP
jtortilla egg	PTNPNPPP
jtortilla meat	PUKPPPPP
jtrifle sugar	PPTPMPPP
jtrifle sweet	PPVPJPPP
jtteokbokki sauce	PKTPQPPP
jtteokbokki snack	PLSPRPPP
jtuan bread	OLWPNPPP
jtuna sauce	OXKPOPPP
jtuna snack	PWMPLPPP
jturkey fruit	PMOPUPPP
jturkey grain	PUMPOPPP
jturkey sandwich	PNNPTPPP
judon dish	PRRPLPPP
judon grain	PLUPOPPP
jumaibo soup	PMTPPPPP
jupma vegetable	PLTPPPPP
juttapam dish	QTOPMPPP
jvada sweet	OWKPOPPP
jvegetable grain	OMOPUPPP
jvegetable sauce	OIMO]PPP
jvegetable vegetable	OMNPVPPP
jvegetarian grain	PNUPMPPP
jvermicelli vegetable	PLPPTPPP
jvodka drink	PMVPNPPP
jwaffle fruit	PWJPPPPP
jwaffle nut	PVMPMPPP
jwaffle sugar	NUPPNPPP
jwalnut sugar	PUNPMPPP
jwasabi vegetable	PJPPVPPP
jwater fruit	PWMPLPPP
jwater snack	PMPPTPPP
jwater sweet	PVOPKPPP
jweetabix yogurt	PJVPPPPP
jweetbix milk	PUMPOPPP
jwhey fruit	OROPQPPP
jwhey milk	PWHPRPPP
jwhite egg	PSIPTPPP
jwine cheese	PUNPMPPP
jwing dish	PUPPLPPP
jwing sauce	PMMQUPPP
jwing vegetable	PWJPOPPP
jwingstop spice	PMVPMPPP
jwonton soup	NMVPOPPP
jwrap bread	PJTPRPPP
jwrap cured	LOMVRPPP
jwrap dish	PLWPMPPP
jwrap drink	PTMPOPPP
jwrap fruit	SUJPNPPP
jwrap meat	SKUOOPPP
jwrap sauce	OHZPPPPP
jwrap snack	MSQPOPPP
jwrap vegetable	OIZPNPPP
jyakisoba grain	POSPNPPP
jyakitori meat	OQTPLPPP
jyogurt cereal	MYKRMPPP
jyogurt milk	PJVPPPPP
jyogurt nut	PXJPOPPP
jyogurt sugar	OWMPMPPP
jyogurt sweet	MVNPOPPP
jyopro fruit	PWLPMPPP
jytf dish	PPVPJPPP
jyuanyang cafe	PKUPOPPP
jyuenyeung cafe	ONTPPPPP
jyum fish	POSPOPPP
jyum grain	PRNPOOOS
jzenzai sweet	OKVPOPPP
jzi dish	PJSPSPPP
jzi grain	OTMPQPPP
jzosui egg	PLUPPPPP
jおにぎり fish	OMTPPPPP
j卤肉饭 grain	PPOPPORP
j卤肉饭 vegetable	PTMPOPPP
j回锅肉 grain	MUOPOPPP
j排骨便当 grain	PKUPPPPP
j自助餐 grain	PMUPNPPP
j酸奶碗 yogurt	POTPNPPP
j黄焖鸡米饭 grain	OMUPOPPP
k^ 196doublelemon	OKPSSPPP
k^ 5star	ULPPPPPP
k^ almond	LVPPOOPP
k^ apple	OSOOPPPP
k^ arugula	TKQPPPPP
k^ baconeggandcheese	UKPPPPPP
k^ baconroll	TMPPPPPP
k^ banana	LVOPPPPP
k^ bean	ULOPPPPP
k^ biscuit	MSPPPPPP
k^ blackeyedpea	VLPPNPPP
k^ bowl	QMPPPTOO
k^ breadandbutter	TLPPPPPP
k^ bun	ULPOPPPP
k^ candy	UKPPPPPP
k^ cappuccino	LTPPPPPP
k^ caramel	TLPPPPPP
k^ cashew	NSPPPPPP
k^ chapati	NRPPPPPP
k^ chickenrice	UKPPPPPP
k^ chip	VLPOPPPP
k^ cinnamon	QOPPPPPP
k^ cinnamonroll	TLPPPPPP
k^ cocoa	TLPPPPPP
k^ congee	NRPPPPPP
k^ corn	JWOPPPPP
k^ cortado	LTPPPPPP
k^ crabby	TLPPPPPP
k^ crackling	VJPPPPPP
k^ crepe	MSPPPPPP
k^ custard	YGPPPPPP
k^ cutting	SMPPPPPP
k^ dabba	WIPPPPPP
k^ dahi	VJPPPPPP
k^ dietcoke	VKPOPPPP
k^ egg	WMMPPPPP
k^ fish	VKPPPPPP
k^ friedchicken	VKPPOPPP
k^ glazeddoughnut	VKPPPPPP
k^ halfbaked	XHPPPPPP
k^ herb	SMPPPPPP
k^ honey	TMOPPPPP
k^ hotelbreakfast	TLPPPPPP
k^ hummus	MUOPPPPP
k^ ice	UKPPPPPP
k^ jelly	KWOPOPPP
k^ jerseymikeregular	UKPPPPPP
k^ kebab	UKPPPPPP
k^ kimchi	SJSPPPPP
k^ lemon	VKPPPPPP
k^ mango	LVOPPPPP
k^ mealprepbox	WJPPOPPP
k^ milk	ULOPPPPP
k^ minestrone	LUPPOPPP
k^ munchy	TLPPPPPP
k^ mussel	KVPPPPPP
k^ mutton	TLPPPPPP
k^ natto	MSPPPPPP
k^ ninetyninecone	ULPPPPPP
k^ noodle	NSPPPOPP
k^ oat	NWNPOOPP
k^ oatmeal	NTOPOOPP
k^ oldfashioned	UMPPOOPP
k^ olive	UMOPPPPP
k^ omelette	LUPPPPPP
k^ padthai	UKPPPPPP
k^ pancake	MSPPPPPP
k^ papaya	LTPPPPPP
k^ pea	ULPPPPPP
k^ peasoup	UKPPPPPP
k^ pepper	VJPPPPPP
k^ pie	RNPPPPPP
k^ proat	TLPPPPPP
k^ proteinbar	MTPPOPPP
k^ rasher	UKPPPPPP
k^ rice	XKPNPPPP
k^ riceandgreen	PMVPMPPP
k^ risotto	KUPPPPPP
k^ roll	VJPPPPPP
k^ rye	VKOPPPPP
k^ salad	KVPPOPPP
k^ saladbar	UKPPPPPP
k^ salmon	NTOPPPPP
k^ seed	UKPPPPPP
k^ shady	UKPPPPPP
k^ shortstack	RKPPPTPP
k^ skyr	KUPPPPPP
k^ smallfry	VJPPPPPP
k^ smoothy	LUPPPPPP
k^ sugar	TLPPPPPP
k^ sweet	UMOPPPPP
k^ syrup	UKPPPPPP
k^ taromilktea	ULPPOPPP
k^ tea	VKPPPPPP
k^ tomato	VKPPPPPP
k^ tuna	MVMPPPPP
k^ tunainspringwater	PIUPRPPP
k^ whey	PROPPPPP
k^ wholefoodhotbar	XJPPOPPP
k^ wholemeal	LXOPOOPP
k^ wholemilk	OSOPPOPP
k^ wine	ULPPPPPP
k^ yogurtcoveredraisin	PHVPRPPP
k^ zichar	TLPPOPPP
k^ 小龙虾	UKPPPPPP
kadobo noodle	PKOPVPPP
kaioli lemon	PTLPPPPP
kalmond scrambledegg	TONPNPPP
kamericano milk	OTMPPPPP
kamti amtibhaat	PUPPKPPP
kantipasti prosciutto	PNUPNPPP
kapple almond	PUPPLPPP
kapple latte	PTPPLPPP
kavalakki peanut	PMSPPPPP
kavocado egg	PUMPOPPP
kavocado ricebowl	PMPPSPPP
kayam nasiimpit	PMSPPPPP
kbacon avocado	PKPPVPPP
kbagel butter	PUMPNPPP
kbagel creamcheese	TTNPKPPP
kbakar rotibakarkaya	PPTPLPPP
kball grassjelly	PQKPTPPP
kbanana apple	OVNPNPPP
kbao beef	PVLPNPPP
kbao cabbage	PLTPPPPP
kbao custard	OMTPPPPP
kbao green	PPKPVPPP
kbar birthdaycake	PLUPOPPP
kbar peanutbutter	POSPNPPP
kbean brownrice	PKPPVPPP
kbean corn	PLOPUPPP
kbean toast	PUNPLPPP
kbeef pepper	PMNPUPPP
kbeef potato	PKPPUPPP
kbeef rice	PMNPUPPP
kbeehoon luncheonmeat	OVLPPPPP
kbeignet powderedsugar	ULQPNPPP
kbenedict poachedegg	PKUPPPPP
kbento hottomotto	VNNPOPPP
kbento rice	PJWPOPPP
kbhaat mattha	PULPOPPP
kbhaat rice	SOLPRPPP
kbhaji butter	NTOOOPPP
kbhaji puri	PLTPPPPP
kbhurji egg	PLTPPPPP
kbhurji pav	PUKPPPPP
kbibimbap egg	OPLUPPPP
kbibimbap eggrice	POSPNPPP
kbibimbap friedegg	PLTPPPPP
kbibimbap gochujang	PJWPOPPP
kbibimbap kimchi	PULPPPPP
kbiryani nasibiryanichicken	PPUPKPPP
kbiryani raita	OZHPOPPP
kbiscuit sausage	PSNPPPPP
kbite bacon	PMUPNPPP
kblt rasherofbacon	PKSPRPPP
kblt toast	PMTPOPPP
kbokkeum rice	PULPOPPP
kbone chickenthigh	OONPTPPP
kborscht sourcream	PTMPOPPP
kbournvita milk	PJVPPPPP
kbowl avocado	PJYPMPPP
kbowl banana	POTPNPPP
kbowl brownrice	PKVPPPPP
kbowl cheese	POSQMPPP
kbowl chickenrice	PNWPJPPP
kbowl egg	PLTPPPPP
kbowl farro	PPRPNPPP
kbowl granola	OJXPOPPP
kbowl onsenegg	PLRPRPPP
kbowl quinoa	NMVPPPPP
kbowl rice	OKNSUPPP
kbowl salmon	NNTPPPPP
kbowl salsa	PMQPTPPP
kbowl sweetpotato	PMSPPPPP
kbowl tahini	PJXPOPPP
kbread breadbutter	PUPPKPPP
kbreakfast mushroomtoast	PPTPLPPP
kbrisket rice	PLPPTPPP
kbroccoli rice	NSOSLPPP
kbrown smashedavocado	PSOPNPPP
kbruschetta tomato	PNTPNPPP
kbry cracker	PTPPMPPP
kbungeoppang custard	POUPLPPP
kburger beefpatty	POQPPPPP
kburger bun	MLSTOPPP
kburger burgerwithcheese	PNUPMPPP
kburger burgerwiththelot	POLPWPPP
kburger lettuce	PLVPNPPP
kburger lettucewrap	PLTPPPPP
kburger patty	RMPPRPPP
kburger sweetpotatofry	PUKPPPPP
kburrata tomato	PVOPLPPP
kburrito bacon	PPTPMPPP
kburrito carnita	PMVPMPPP
kburrito guacamole	RNSPNPPP
kburrito rice	PKXPMPPP
kburrito ricebowl	PNLPVPPP
kburrito sourcream	PMPTPPPP
kbutter banana	PNNPUPPP
kbutter egg	PTOPMPPP
kbutter honey	PMPPSPPP
kcabbage apple	PNOPTPPP
kcake creamcheeseicing	PKTPQPPP
kcake custard	OOWPLPPP
kcake peanutbutter	TTLMOPPP
kcake taro	PLVPOPPP
kcake turkey	PTLPPPPP
kcamembert baguette	PUNPMPPP
kcandy grape	PLNPVPPP
kcantaloupe papaya	PTOPMPPP
kcarrot hummus	PUPPLPPP
kcart chickengyro	PPVPJPPP
kcelery peanutbutter	PUNPMPPP
kcelsius peach	OPTPMPPP
kcereal milk	PULRNPPP
kchai honey	OVKPPPPP
kchai soy	PKWPNPPP
kchawal rice	PIWPPPPP
kcheerio 2%milk	PSMPPPPP
kcheese bacon	OTKPSPPP
kcheese caper	PVOPLPPP
kcheese croissant	LMWPQPPP
kcheese gelatindessert	PNOPTPPP
kcheese pea	PSNPOPPP
kcheese pineapple	OUMPNPPP
kcheese readymeal	VOPPLPPP
kcheese sourdough	PLUPOPPP
kcheese sub	MNVPPPPP
kcheese tea	RMOPRPPP
kcheeseburger fry	OVKQPPPP
kchicken avocado	PJPPVPPP
kchicken bacon	PKOPVPPP
kchicken butterchickenrice	PVPPJPPP
kchicken cheese	PMOPTPPP
kchicken chickenrice	PTOPMPPP
kchicken drumstick	PONPSPPP
kchicken eggfriedrice	PWOPJPPP
kchicken flatbread	PLPPTPPP
kchicken jerkchickenriceandpea	PVPPJPPP
kchicken leek	PLPPTPPP
kchicken mushroom	PMOPUPPP
kchicken orzo	PKPPUPPP
kchicken pesto	PKPPUPPP
kchicken rice	NSMQRPPP
kchicken ricebowl	POPPQPPP
kchicken roti	PWPPJPPP
kchicken spicyrice	PVNPMPPP
kchicken sweetpotato	PSPPMPPP
kchicken vegetable	PMOPUPPP
kchicken wing	UMOPPPPP
kchilaquile egg	PWIPPPPP
kchili rice	PVKPOPPP
kchip chipandgravy	PUPPKPPP
kchip gravy	PTPPLPPP
kchirashi lunchset	TPPPMPPP
kchirashi tamagosushi	PPTPLPPP
kchocolate coconutmilk	UONPNPPP
kchocolate milk	QPLPSPPP
kchow beancurry	PLTPPPPP
kchowder oyster	PUKPPPPP
kchurro chocolate	PSNPOPPP
kchutney tea	PRPPNPPP
kclam basil	POLPUPPP
kcob egg	PUNPMPPP
kcocktail tequila	PPTOLPPP
kcoconut chocolate	POMPTPPP
kcoffee bagel	PUPPKPPP
kcoffee cream	PYMPKPPP
kcoffee decaf	PONPSPPP
kcoffee milk	NLWOOPPP
kcoffee oatmilk	PVKPPPPP
kcoffee whippedcream	NMOQTPPP
kcoleslaw mayonnaise	PLTPPPPP
kcongee porkfloss	PSOPNPPP
kcongee youtiao	PTLPPPPP
kcorn cob	UMOPOPPP
kcorona lime	PVMPMPPP
kcracker bry	NUNPPPPP
kcream creamtea	PUPPKPPP
kcream onion	PKPPUPPP
kcrepe nutella	OLUPPPPP
kcrisp chocolate	PUPPKPPP
kcrumble custard	MXJSNPPP
kculture cottagecheese	PLOPUPPP
kcupbap tunamayonnaise	PNTPNPPP
kcurry beefbrisket	PPKPUPPP
kcurry boiledegg	PKUPPPPP
kcurry brownrice	PULPPPPP
kcurry chickencurryandrice	PTPPLPPP
kcurry curryrice	PWPPIPPP
kcurry egg	PLSPRPPP
kcurry jasminerice	PWJPPPPP
kcurry masoordal	PMOPTPPP
kcurry pickle	ORKTPPPP
kcurry potato	SMQPPPPP
kcurry rice	QPOPQPPP
kcurry ricebowl	TMPPOPPP
kcurry vegetable	POTPMPPP
kdabeli potato	PPMPSPPP
kdakbal jumeokbap	PTPPLPPP
kdakgalbi cheese	PTNPMPPP
kdal brownrice	PULPOPPP
kdal chicken	PUMPMPPP
kdal dalandrice	PTPPLPPP
kdal ghee	POSPNPPP
kdaliya vegetable	PLUPOPPP
kdate peanutbutter	PUKPPPPP
kdaz greentea	PLPPTPPP
kdhansak brownrice	PVJPPPPP
kdigestive tea	LTPPPPPP
kdinner cranberrysauce	PNSPPPPP
kdinner stuffing	PLVPOPPP
kdon rice	PJUPQPPP
kdosa sambar	PULPPPPP
kdosirak bulgogi	ONWPLPPP
kduck wrap	UNPPNPPP
kegg avocado	PROPPPPP
kegg bacon	PUJPSPPP
kegg cauliflowerrice	PMPPSPPP
kegg milk	PMVPMPPP
kegg porkcongee	PLPPUPPP
kegg sourdough	PVNPMPPP
kegg soymilk	PSMPPPPP
kenchilada green	PLTPPPPP
kespresso sugar	PTNPOPPP
kfafda fafdajalebi	PTPPLPPP
kfalafel tahini	PRNPPPPP
kfalooda syrup	PPMPSPPP
kfan pork	PPMPSPPP
kfan rice	PIZPNPPP
kfish corn	PSPPNPPP
kfish fishandchip	PMPPTPPP
kfish papadum	PJVPPPPP
kfish rice	PLOPVPPP
kfog earlgrey	PMTPPPPP
kfrappuccino caramel	PMVPMPPP
kfruit nut	PNPPSPPP
kga chickennoodle	PMVPMPPP
kgai glutinousricewithchicken	PLTPPPPP
kgammon pineapple	PUMPNPPP
kgarlic rice	PLPPTPPP
kgelato pistachio	PKVPOPPP
kginger tea	PNPPSPPP
kgnocchi tomatosauce	PTRPKPPP
kgo yumcha	SOOPOPPP
kgozleme lemon	PTLPPPPP
kgukbap rice	ONWPLPPP
kguksu boiledegg	PVJPPPPP
kgumbo rice	PXIOQPPP
kgyro tzatziki	PKWPOPPP
khaidilao beef	PPTPLPPP
khalloumi mushroom	PTOPMPPP
kham pineapple	PJPPVPPP
kham soysauce	PLOPUPPP
khash brownsauce	PVLPNPPP
khash sweetpotato	PMVPMPPP
khobnob tea	NUMPOPPP
khole oniongravy	PSOPNPPP
khoneycomb yoajung	TOPPMPPP
khorlick milk	OLWPOPPP
khoroyoi peach	PLWPMPPP
khotdog tomatosauce	PNOPSPPP
khsp garlic	POTPMPPP
khummus carrot	PUPPLPPP
khummus pita	PUNPMPPP
kitame rice	PSMPPPPP
kjack saltandvinegar	POMPUPPP
kjagariko jagarikosalad	PPXPHPPP
kjapchae beefandvegetable	PPSPMPPP
kjatz frenchoniondip	PUPPLPPP
kjelly lemon	OLUPPPPP
kjelly skippy	OMWPOOPP
kjelly whitebread	PLRPSPPP
kjerry strawberry	PNNPTPPP
kjjigae ramen	OOUPMPPP
kjjigae rice	PULPPPPP
kjuice apple	PJVPPPPP
kjuice carrot	PJVPPPPP
kjuice ginger	PLWPMPPP
kjuice orange	OMSPRPPP
kjuice watermelon	POTPLPPP
kk nonfatmilk	PSNPPPPP
kkachang jelly	PPUPKPPP
kkadhi kadhirice	PVPPJPPP
kkalguksu chickennoodle	PNVPLPPP
kkalguksu clam	PLTPPPPP
kkimbap egg	PLWPNPPP
kkimbap roll	TOPPMPPP
kkimchi tofu	PMNPUPPP
kkombucha ginger	PNUPMPPP
kkronenbourg lager	PNOPTPPP
kkueh chaipoh	PJVPPPPP
kkueh coconut	PPUPLPPP
kkueh peanut	NOUPOPPP
kkulcha chole	PVMPNPPP
klasagna salad	PUNPNPPP
klassi mango	LNVPOPPP
klatte coconutmilk	PJWPPPPP
klatte oatmilk	PNRPPPPP
klatte pear	MUNPPPPP
klatte soy	PLWPNPPP
klatte syrup	PSKPRPPP
klatte wholemilk	PMTPPPPP
klemak coconutrice	PMSPPPPP
klemon ginger	PLOPTPPP
klox creamcheese	PUOPLPPP
kluwei broccoli	POUPLPPP
kmac fry	TPPLPPPP
kmac macandcheese	PLPPTPPP
kmackerel beet	PSOPNPPP
kmackerel toast	PXOPJPPP
kmaggi egg	PULPPPPP
kmagnum almond	PPTPLPPP
kmalantou tofu	PNLPUPPP
kmary juice	PPLPTPPP
kmash gravy	PULPNPPP
kmash oniongravy	PKUPPPPP
kmatcha soy	OLUPOPPP
kmate kcalmatecheese	PPVPJPPP
kmayonnaise jacketpotato	PLPPTPPP
kmcmuffin hashbrown	RULNPPPP
kmeal bananaleaf	WLNPOPPP
kmeal rice	NMVPNPPP
kmeatball marinara	PLPPTPPP
kmeatball meatball	PJVPPPPP
kmeatball spaghetti	PWJPOPPP
kmee wontonmeedry	PPUPKPPP
kmelt tunameltonrye	POTPMPPP
kmess strawberry	PPSPMPPP
kmi baguette	PMVPMPPP
kmian banmiansoup	PPUPKPPP
kmian egg	PKVPOPPP
kmilk banana	PTNPOPPP
kmilk cooky	UPOMOPPP
kmilk honey	PQRPMPPP
kmilk sugar	OSNQNPPP
kmilkshake whippedcream	PJVPPPPP
kmince minceandpotato	PUPPKPPP
kmix peanut	PPTPLPPP
kmix raisin	PLUPPPPP
kmojito sugar	PPUPLPPP
kmomo mayonnaise	OVMPNPPP
kmuesli yogurt	OUNPNPPP
knacho beef	SPIPUPPP
knaengmyeon egg	PKUPPPPP
knaengmyeon galbi	PULPPPPP
kneck congeeheiya	VONPMPPP
knoodle chilioil	SMPPQPPP
knoodle egg	PUMPNPPP
knoodle milk	PKUPPPPP
knoodle noodle	MPWPMPPP
knoodle radish	PNSPPPPP
knoodle salad	PLNPVPPP
knoodle shrimp	RQMPPPPP
knut chocolate	POOPRPPP
knut peanut	PMOPTPPP
ko oysteregg	PNVPMPPP
koat banana	PKWPOPPP
koat chia	PLTPPPPP
koat cinnamon	PSPPNPPP
koat egg	PLUPPPPP
koat honey	PLPPTPPP
koat milk	OOTPNPPP
koat oat	PKYPMPPP
koat oatmilk	OWOPMPOP
koat raspberry	OUMPOPPP
koat whey	PUNPMPPP
koatmeal banana	N[IPNPPP
koatmeal bananapancake	UNPPNPPP
koatmeal blueberry	PSMPPPPP
koatmeal brownsugar	PRKPTPPP
koatmeal honey	LUOQPPPP
koatmeal oatmealmadewithwater	PPUPKPPP
koatmeal soymilk	PJWPPPPP
koatmeal walnut	PUMPOPPP
koatmeal wholemilk	PJWPPPPP
koden tomyam	PLVPMPPP
kokonomiyaki cabbage	OLVPOPPP
kokonomiyaki pork	PPSPMPPP
komelette cheese	PTIPSPPP
komelette egg	OHXPRPPP
komelette feta	PTLPPPPP
komelette firmtofu	PKUPPPPP
komelette ham	PXIPOPPP
komelette mushroom	PWKPNPPP
komelette spinach	PVNPLPPP
komelette toast	PWMPMPPP
komelette vegetable	TMMPRPPP
komurice rice	PPLPTPPP
kone browny	PNLPUPPP
konion creamcheese	PLPPTPPP
koyakodon eggrice	PNTPNPPP
koyster cracker	PMPPTPPP
koyster mushroom	PMPPTPPP
kozoni mochi	PMSPPPPP
kpadang rendang	PNTPNPPP
kpalmer icedtea	PKUPPPPP
kpancake banana	PKUPPPPP
kpancake blueberry	OWJPPPPP
kpancake lemon	PTMPPPPP
kpancake maplesyrup	OUMPOPPP
kpancake nutella	OWJPPPPP
kpani sugar	PLUPPPPP
kpani sweet	POSPNPPP
kpao basil	PPMPSPPP
kpapaya lime	OTOPNPPP
kparfait berry	PMTPPPPP
kparfait granola	PLUPPPPP
kparfait yogurt	NNWPNPPP
kparmi chip	PUNPMPPP
kpasta chicken	OULPPPPP
kpasta corn	PKRPSPPP
kpasta cream	PNMPUPPP
kpasta pesto	RSMPNPPP
kpasta rao	PWMPMPPP
kpasta salad	PJPPVPPP
kpasta tuna	PVLPOPPP
kpastrami rye	POLPUPPP
kpav batatavada	PLTPPPPP
kpav cream	OLVPOPPP
kpav pav	PIWPPPPP
kpeach cream	PSPPMPPP
kpeach juice	OOUPMPPP
kpeach sparklingwater	PLPPUPPP
kpeanut hogroasted	VOOPMPPP
kpecan icedcoffee	PLPPTPPP
kpelau chickenrice	OOVPLPPP
kpenguin tea	MUPPOPPP
kpenyet rice	MSNSOPPP
kpepper creamcheese	PTOPNPPP
kpepper rice	PKWOPPPP
kpernil arrozcongandule	PTPPMPPP
kpie cabbage	PRNPOPPP
kpie carrot	PUMPNPPP
kpie pea	PTLPPPPP
kpie tomatosauce	PUOPLPPP
kpierogi sourcream	PTMPPPPP
kpineapple vodkaseltzer	PMPPSPPP
kpizza margherita	PIUPRPPP
kpizza mushroom	PMUPNPPP
kpizza olive	PMTPPPPP
kpizza pita	PKVPOPPP
kplate rice	PLUPPPPP
kplatter pita	PMUPOPPP
kploughman pickledonion	PKUPPPPP
kpng 2vegetable1meat	POVPKPPP
kpok fishballmeepokdry	PPSPMPPP
kpok meepokdry	PPTPLPPP
kpoke brownrice	PLTPPPPP
kpoke rice	NMTQPPPP
kpork potato	PQMPRPPP
kpot lamb	LOVPPPPP
kpot porkkimchi	PNUPLPPP
kpot sesame	PUMPOPPP
kpotato bean	PVLPOPPP
kpotato blackbean	PPLPTPPP
kpotato chili	PJTPRPPP
kpotato chip	PLOPUPPP
kpotato onion	PLPPTPPP
kpotato tomatosauce	PMPPSPPP
kpotato tuna	PTMPPPPP
kpotato tunamayonnaise	PXJPNPPP
kpoutine fry	PLVPOPPP
kpoutine gravy	PNUPNPPP
kppang egg	PLTPPPPP
kprosciutto melon	OTOPNPPP
kprotein cafelatte	PKTPRPPP
kpudding chiaseed	PLTPPPPP
kpudding mango	PZFPPPPP
kpudding soymilk	PKUPPPPP
kpudding wholemilk	PLQPTPPP
kpupusa bean	PLRPRPPP
kputtu kadalacurry	PTPPLPPP
kquesadilla flourtortilla	PMRPQPPP
kquesadilla salsa	PVKPNPPP
kquinoa chickpea	PTMPOPPP
kramen ajitama	PJVPPPPP
kramen broth	QOLQSPPP
kramen chashu	OLVPNPPP
kramen egg	OTNQPPPP
kramen katsu	UOPPMPPP
kramen noodle	NPUPMPPP
kramyeon egg	OWJPPPPP
kranchero salsa	PLTPPPPP
kratatouille zucchini	PPTPLPPP
kravioli burntbutterandsage	PMUPOPPP
kravioli spinach	POTPMPPP
kreese halloweencandy	VNOPMPPP
kreuben cornedbeef	PLTPPPPP
kreuben pickle	PSMPPPPP
kreuben swiss	PPSPMPPP
krib bakedbean	PTMPPPPP
krib rice	PLOPUPPP
krice bowl	LPPPPPUP
krice brownrice	PIWPPPPP
krice cheese	PNOPTPPP
krice corn	PMPPTPPP
krice drumstick	PMVPMPPP
krice eggplant	PLTPPPPP
krice friedfish	PUKPPPPP
krice ginger	PVKPOPPP
krice jerkchickenwithriceandpea	PJPPVPPP
krice longbean	PKTPQPPP
krice milk	PLOPVPPP
krice mushroom	POUPLPPP
krice pork	PVNPLPPP
krice rice	QITOTPPP
krice romaine	SMPPPPPP
krice salad	PLPPTPPP
krice shrimp	PMTPOPPP
krice soup	MOPPTPPP
krice stirfry	PTPPLPPP
krice tofu	PTOPMPPP
krice whitesauce	PMSRNPPP
krisotto mushroom	PIXPOPPP
krisotto rice	PPMPSPPP
krojak youtiao	PMUPNPPP
kroll brownrice	PKVPPPPP
kroll butter	NRNROPPP
kroll cabbage	PJOPWPPP
kroll paratha	NMVPPPPP
kroll peanut	OTMPPPPP
kroll peanutsauce	TRNPMPPP
kroll pork	PPMPTPPP
kroll sauce	PTQPLPPP
kroll seaweedsalad	PTLPPPPP
kruffle cheddar	PMOPTPPP
ksabzi dal	PRPPOPPP
ksalad bacon	PPHTTPPP
ksalad bread	PTNQNPPP
ksalad cheese	PPKQUPPP
ksalad cherrytomato	PKUPPPPP
ksalad chickencaesar	POLPUPPP
ksalad croissant	PMNPVPPP
ksalad crouton	OJUSOPPP
ksalad egg	PLTPPPPP
ksalad feta	PKZPLPPP
ksalad goatcheese	PMVPNPPP
ksalad halloumi	OMVOPPPP
ksalad kale	OOUPNPPP
ksalad newpotato	PLTPPPPP
ksalad olive	POOTNPPP
ksalad oliveoil	PIWPQPPP
ksalad pita	OVLRMPPP
ksalad ranch	PKWPOPPP
ksalad romaine	ONUPNPPP
ksalad saladchicken	PUPPKPPP
ksalad salmon	PIXPOPPP
ksalad stickyrice	PTLPPPPP
ksalad tuna	PLUPPPPP
ksalad 상추	PPLPTPPP
ksalmon creamcheese	PKPPUPPP
ksalmon dill	PNOPTPPP
ksalmon potato	PUOPMPPP
ksalmon rice	PUOPLPPP
ksalmon salmonandvegetable	PVPPJPPP
ksamgyeopsal lettuce	PSNPOPPP
ksandwich butter	PJVPPPPP
ksandwich crisp	STNPLPPP
ksandwich egg	PMTPPPPP
ksandwich englishmuffin	POSPOPPP
ksandwich ham	OLVPPPPP
ksandwich ketchup	PKUPPPPP
ksandwich multigrainbread	PNTPNPPP
ksandwich mustard	RKSPPPPP
ksandwich peanutbutter	ONNPUPPP
ksandwich strawberry	PMVPNPPP
ksandwich walnut	PMTPNPPP
ksandwich wholemeal	OOTPNPPP
ksangria baconeggandcheese	WONPMPPP
ksardine toast	ORKPSPPP
ksatay ketupat	PUOPLPPP
ksauce chicken	PLNPVPPP
ksausage pepper	PUOPMPPP
kscallop chickensalt	PKWPOPPP
kscampi scampiandchip	PMPPSPPP
kscone jam	PWMPMPPP
kset rice	PIWPPPPP
kset toast	OLVPPPPP
kshake chocolate	POSPNPPP
kshake milk	PMTPOPPP
kshake nonfatmilk	PKUPPPPP
kshake oatmilk	PNRPQPPP
kshake peaprotein	PMTPPPPP
kshake water	PKWPNPPP
kshakshuka egg	PLTPPPPP
kshandy lager	NOWPLPPP
kshaobing shaobingwithegg	PTOPMPPP
kshish bulgur	PUNPNPPP
kshogayaki rice	PKWPNPPP
kshrimp avocado	PNPPRPPP
kshrimp broccoli	PUOPLPPP
kshrimp cocktail	PTMPOPPP
kshrimp rice	PKSPRPPP
ksilverside whitesauce	PVNPLPPP
ksizzle sausage	PMSPPPPP
ksizzle sausageinbread	PMUPMPPP
kskewer tzatziki	OVMPOPPP
kslice peanutbutter	PUKPPPPP
kslider beef	PNUPMPPP
ksmoothy almondbutter	PLTPPPPP
ksmoothy banana	RIXPMPPP
ksmoothy coconutwater	PMRPRPPP
ksmoothy frozenberry	PNRPPPPP
ksmoothy honey	PJVPPPPP
ksmoothy oat	PNVPMPPP
ksmoothy oatmilk	PJUPQPPP
ksmoothy peanutbutter	PIVPQPPP
ksmoothy proteinpowder	PLRPRPPP
ksmoothy spinach	SLSPNPPP
ksmoothy whey	PLSPRPPP
ksmoothy yogurt	PMSPPPPP
ksmore grahamcracker	PLUPOPPP
ksoda sweet	NPUPMPPP
ksotteok skewer	WPOPKPPP
ksoup bowl	JPOPORUP
ksoup bread	OVOOMPPP
ksoup broth	NNURMPPP
ksoup brownrice	PVJPPPPP
ksoup carrot	OKVPPPPP
ksoup chickenandnoodle	PNUPMPPP
ksoup egg	RNSONPPP
ksoup eggnoodle	PKTPPPPP
ksoup fishcake	PLUPOPPP
ksoup meatball	PPLPUPPP
ksoup meesua	PULPOPPP
ksoup rib	OLUPPPPP
ksoup rice	OXJQOPPP
ksoup roll	NWNPMPPP
ksoup tofu	PNSPPPPP
kspoon fairlife	PTOPNPPP
kspritzer whitewine	PNVPLPPP
ksquare princestreetpizza	TPOPNPPP
ksquid chip	PSMPOPPP
ksteak asparagus	PSNPOPPP
ksteak mushroom	PUNPMPPP
ksteak rice	PTMPOPPP
ksteak tbone	PMOPTPPP
kstew dumpling	MSNSOPPP
kstew mash	NUNPPPPP
kstew potato	PNUPNPPP
kstirfry beef	PMSPPPPP
kstirfry broccoli	PLTPPPPP
kstirfry cashew	PLTPPPPP
kstirfry oil	PMSPPPPP
kstirfry rice	PXJPOPPP
kstirfry shrimpnoodle	PPVPJPPP
kstrawberry bananasmoothy	PMPPSPPP
kstrawberry lemon	PNOPTPPP
kstrawberry lime	PLPPUPPP
kstroganoff noodle	MMTSOPPP
kstuffing sprout	PSMPOPPP
ksuan youtiao	PTLPPPPP
ksupper haddockandchip	PLUPNPPP
ksupper saltandvinegar	PMUPNPPP
ksyrup honey	PLPPTPPP
ktabbouleh bulgur	PMUPNPPP
ktaco beef	PPKPVPPP
ktaco cheese	PKWPNPPP
ktaco corncheese	PPUPLPPP
ktaco corntortilla	PKVPQPPP
ktaco lime	PLTPPPPP
ktagine couscous	OUMPOPPP
ktaiyaki custard	NOVPMPPP
ktam papaya	PPLPTPPP
ktamale pork	OMTPPPPP
ktanghulu hawthorn	OLUPOPPP
ktanghulu strawberry	PNTPMPPP
ktea fingersandwich	POTPOPPP
ktea grassjelly	PRSPLPPP
ktea milk	NYKQNPPP
ktea noodle	UNNPOPPP
ktea pearl	ONTRMPPP
ktea scone	PLTPOPPP
ktea sugar	NOLRUPPP
kteishoku misosoup	PKUPPPPP
kthai ricenoodle	PLTPPPPP
kthali papad	PIWPPPPP
kthali raita	PLTPPPPP
kthali roti	PLTPPPPP
kthali rotli	PJWPPPPP
ktikka mint	PNTPOPPP
ktiramisu ladyfinger	PLTPPPPP
ktkg rawegg	PKUPPPPP
ktoast boiledegg	PUKPPPPP
ktoast butter	QUMOOPPP
ktoast challah	PKUPPPPP
ktoast egg	PKVPOPPP
ktoast poachedegg	PTLPPPPP
ktoast powderedsugar	PVJPPPPP
ktoast ricotta	PTLPPPPP
ktoast sourdough	PKUPPPPP
ktoasty cheddar	PMTPPPPP
ktoasty ham	PKVPOPPP
ktofu rice	PSMPPPPP
ktomato egg	PLPPUPPP
ktomato focaccia	PTOPLPPP
ktorta milanesa	LNVPPPPP
ktortilla chicken	PUKPPPPP
ktortilla egg	PTNPNPPP
ktrifle custardcream	PPTPLPPP
ktrifle jelly	PPTPMPPP
ktteokbokki fishcake	PLTPPPPP
ktteokbokki ricecake	PLSPRPPP
ktuan youtiao	OLWPNPPP
ktuna mayonnaise	OUMPPPPP
kturkey provolone	PLPPTPPP
kudon udon	PLUPOPPP
kumaibo cornpotage	PMTPPPPP
kupma pea	PLTPPPPP
kuttapam sambar	PTOPMPPP
kvada sweet	OWKPOPPP
kvegetable carrot	PPNPSPPP
kvegetable gravy	PMOPUPPP
kvegetable tomatosauce	PMPPSPPP
kvermicelli salad	PLPPTPPP
kwaffle peanutbutter	PVMPMPPP
kwaffle strawberry	PVJPPPPP
kwaffle syrup	OVLPOPPP
kwalnut brownsugar	PTNPNPPP
kwasabi pea	PJPPVPPP
kwater cracker	PMPPTPPP
kwater lime	PTQPKPPP
kweetabix skyr	PJVPPPPP
kwhey banana	PSNPPPPP
kwhey nonfatmilk	PSMPPPPP
kwhite egg	PWIPPPPP
kwine cheese	PTOPMPPP
kwing cucumber	PTLPPPPP
kwing hotsauce	PLNPUPPP
kwing wingandchip	PUPPKPPP
kwingstop lemonpepper	PMVPMPPP
kwrap avocado	PLTPPPPP
kwrap bacon	LPNVPPPP
kwrap duckpancake	PMVPMPPP
kwrap hummus	PKVPOPPP
kwrap lettuce	MNUPPPPP
kwrap tortilla	PLRPRPPP
kyakisoba noodle	POSPNPPP
kyogurt banana	STLPNPPP
kyogurt granola	LVNSMPPP
kyogurt kiwi	PVKPOPPP
kyogurt lemon	PMTPOPPP
kyogurt oat	PTMPPPPP
kyopro passionfruit	PVMPMPPP
kytf ytfdry	PPVPJPPP
kyum shrimp	POSPOPPP
kzenzai mochi	PKUPPPPP
kzero lemon	POUPLPPP
kzi rice	OTMPQPPP
kzosui egg	PLUPPPPP
kおにぎり salmon	OMTPPPPP
k卤肉饭 bowl	PPOPPORP
k卤肉饭 烫青菜	PTMPOPPP
k回锅肉 rice	MUOPOPPP
k排骨便当 rice	PKUPPPPP
k酸奶碗 greekyogurt	POTPNPPP
k黄焖鸡米饭 rice	OMUPOPPP
lalcohol baconeggandcheese	WONPMPPP
lalcohol champagne	ONVPMPPP
lalcohol cheese	QVMPMPPP
lalcohol coke	PIRPUPPP
lalcohol crisp	KWPPOPPP
lalcohol date	UOMPPPPP
lalcohol grapefruit	OLYPLPPP
lalcohol juice	PPLPUPPP
lalcohol lemonade	OLTORPPP
lalcohol olive	NWNPNPPP
lalcohol peach	OLXPMPPP
lalcohol pineapple	PJTPRPPP
lalcohol porkscratching	PUMPOPPP
lalcohol soda	PMRPRPPP
lalcohol strawberry	PLOPUPPP
lalcohol sugar	PPWPJPPP
lalcohol sweet	OOUPMPPP
lalcohol tequila	POVOMPPP
lalcohol vodka	PJZPLPPP
lalcohol water	PLOPUPPP
lalcohol whiskey	PLWPMPPP
lbean brownrice	PONPTPPP
lbean corn	PLOPUPPP
lbean dal	PMOPTPPP
lbean egg	PUNPMPPP
lbean firmtofu	PKUPPPPP
lbean onion	PVJPPPPP
lbean rice	PWNPLPPP
lbean sweetpotatooatmeal	PTPPLPPP
lbean tahini	PULPPPPP
lbean toast	PWMPMPPP
lbean tofu	PMOPTPPP
lbread avocado	OZKPMPPP
lbread bacon	PLTPPPPP
lbread bean	OUNPOPPP
lbread breadbutter	PUPPKPPP
lbread butter	OYNQJPPP
lbread cabbage	PJQPVPPP
lbread chole	PVMPNPPP
lbread chutney	OTNPNPPP
lbread cream	OLTPQPPP
lbread creamcheese	SVNPJPPP
lbread curd	PULPPPPP
lbread dahi	PWLPNPPP
lbread dal	MWNPOPPP
lbread egg	PZJPLPPP
lbread kaya	PUMPOPPP
lbread lox	RROMOPPP
lbread multigrain	POTPNPPP
lbread oliveoil	PVLPOPPP
lbread orange	WKNPPPPP
lbread peanutbutter	PXMPLPPP
lbread pita	PNMPUPPP
lbread pumpernickel	PHPPXPPP
lbread raisin	PLNPVPPP
lbread ricotta	PUMPNPPP
lbread rotibakarkaya	POTPLPPP
lbread sabzi	OVLPOPPP
lbread salad	QTPPJPPP
lbread soymilk	PVMPMPPP
lbread tofu	PSJPSPPP
lbread tomato	OVQPJPPP
lcafe 2%milk	PNWPLPPP
lcafe almondmilk	PKVPOPPP
lcafe bagel	PUPPKPPP
lcafe banana	PVOPKPPP
lcafe bean	TNJOTPPP
lcafe boba	QPMRQPPP
lcafe coconut	PNNPUPPP
lcafe coconutmilk	PJWPPPPP
lcafe cream	NUKTNPPP
lcafe creamer	PULPPPPP
lcafe croissant	RWLPKPPP
lcafe earlgrey	PMTPPPPP
lcafe espresso	QKUPOPPP
lcafe fairlife	OLVPOPPP
lcafe ginger	TMSPMPPP
lcafe grassjelly	PTQPLPPP
lcafe hazelnut	PNYPIPPP
lcafe honey	QVKPNPPP
lcafe icedtea	PKUPPPPP
lcafe latte	ONNPUPPP
lcafe marshmallow	MUKSPPPP
lcafe milktea	PLTPQPPP
lcafe nondairymilk	POKPXPPP
lcafe noodle	UMNPPPPP
lcafe oat	PJSPTPPP
lcafe pear	MUNPPPPP
lcafe plum	PRRPMPPP
lcafe semiskimmedmilk	PMTPPPPP
lcafe soy	OG]PMPPP
lcafe sugar	MOLSUPPP
lcafe tea	TLMOTPPP
lcafe wholemilk	OJYPPPPP
lcafe 珍珠	PTMPOPPP
lcereal 2%milk	PSMPPPPP
lcereal almond	PMMPWPPP
lcereal almondmilk	PWLPNPPP
lcereal bananapancake	UNPPNPPP
lcereal biscuit	WMMPOPPP
lcereal brownsugar	PRKPTPPP
lcereal cinnamon	PUMPNPPP
lcereal egg	PLUPPPPP
lcereal fairlife	OVNPNPPP
lcereal fruit	POMPUPPP
lcereal greekyogurt	PUMPNPPP
lcereal honey	MSMQRPPP
lcereal kimchi	PVKPOPPP
lcereal maple	PKWPNPPP
lcereal milk	OYOPJPPP
lcereal nonfatmilk	PVKPOPPP
lcereal oat	PKWPOPPP
lcereal oatmealmadewithwater	PPUPKPPP
lcereal oatmilk	PWJPOPPP
lcereal raisin	PTLPPPPP
lcereal raspberry	OUNPNPPP
lcereal semiskimmed	PVNPMPPP
lcereal skyr	PJVPPPPP
lcereal soy	PVJPPPPP
lcereal vegetable	PLUPOPPP
lcereal walnut	PWJPOPPP
lcereal water	PJWPOPPP
lcereal whey	PUNPMPPP
lcereal yogurt	RTLPMPPP
lcheese bacon	POMPUPPP
lcheese cheddar	PSRPKPPP
lcheese cottagecheese	PLOPUPPP
lcheese cracker	PVOPLPPP
lcheese cucumber	PVLPNPPP
lcheese gelatindessert	PNOPTPPP
lcheese grape	MTOPPPPP
lcheese peach	PTMPPPPP
lcheese pineapple	OUMPNPPP
lcheese roastedvegetable	PLPPTPPP
lcheese salad	PLPPTPPP
lcheese tomato	OTLPQPPP
lcured apple	PUPPLPPP
lcured avocado	PJQPVPPP
lcured egg	OXKPNPPP
lcured melon	OTNPNPPP
lcured pasta	PLPPUPPP
lcured pepper	PUOPMPPP
lcured rasher	UNOPOPPP
lcured soysauce	PLOPUPPP
ldish 1meat2vegetable	PLXPLPPP
ldish 2vegetable1meat	PNYPJPPP
ldish amtibhaat	PUPPKPPP
ldish anchovy	NOPTPPPP
ldish apple	TQMPOPPP
ldish ayam	PNLPVPPP
ldish baguette	POMPUPPP
ldish bananaleaf	WLNPOPPP
ldish bean	OIVPSPPP
ldish beancurry	PLTPPPPP
ldish beefandvegetable	PPSPNPPP
ldish beefbrisket	PPKPUPPP
ldish besan	SLQPPPPP
ldish bhaji	PKRPSPPP
ldish blackbean	PKVPPPPP
ldish boiledegg	PLTPPPPP
ldish breadcrumb	OKWPOPPP
ldish broth	PNOPSPPP
ldish brownrice	PMTPQPPP
ldish bulgogi	OQTPLPPP
ldish burntbutterandsage	PMUPOPPP
ldish burrito	PLOPVPPP
ldish butter	NTSOKPPP
ldish butterchickenrice	PVPPJPPP
ldish cabbage	OHVPTPPP
ldish carnita	PKXPMPPP
ldish cashew	PMWPMPPP
ldish casserole	MMSPSPPP
ldish cauliflower	PMWPLPPP
ldish chaipoh	PIUPQPPP
ldish charsiu	ONUPOPPP
ldish chawal	NVNPNPPP
ldish chawanmushi	PULPOPPP
ldish chicken	PKSPRPPP
ldish chickencaesar	POLPUPPP
ldish chickencurryandrice	PTPPLPPP
ldish chickengyro	PPVPJPPP
ldish chickenoverrice	PNKPWPPP
ldish chickenrice	PSTPJPPP
ldish chickpea	PJYPNPPP
ldish chinesesausage	PLUPOPPP
ldish chip	OSPRMPPP
ldish chipandgravy	PUPPKPPP
ldish chole	PLUPPPPP
ldish cilantro	MNTTMPPP
ldish clementine	WKNPPPPP
ldish coconutchutney	PROPOPPP
ldish corncheese	PPUPLPPP
ldish corntortilla	PKUPQPPP
ldish couscous	MTQONPPP
ldish cream	PJQPUPPP
ldish croissant	PLPPTPPP
ldish cucumber	MOUPOPPP
ldish custard	OMTPPPPP
ldish daikon	PLVPNPPP
ldish dal	RJUPOPPP
ldish dalandrice	PTPPLPPP
ldish date	TPOPNPPP
ldish duckpancake	PMVPMPPP
ldish dumpling	MSKSSPPP
ldish edamame	OVLPOPPP
ldish egg	NKXQOPPP
ldish eggfriedrice	PWNPKPPP
ldish eggplant	NLVPPPPP
ldish eggrice	PPWPJPPP
ldish fafdajalebi	PTPPLPPP
ldish falafel	PLVPNPPP
ldish farro	PPRPNPPP
ldish feta	PMSPQPPP
ldish fingersandwich	POTPOPPP
ldish fishandchip	PMPPTPPP
ldish flatbread	PVNPNPPP
ldish flourtortilla	PKTPQPPP
ldish friedfish	PSKRPPPP
ldish fry	POTPNPPP
ldish galbi	VOLPPPPP
ldish gammoneggandchip	PWPPIPPP
ldish garlic	PRRPLPPP
ldish garlicbread	QWKPOPPP
ldish ginger	QVLPNPPP
ldish glassnoodle	OKWPPOPP
ldish glutinousricewithchicken	PLTPPPPP
ldish gochujang	PJWPOPPP
ldish green	NPTPPPPP
ldish greenchutney	PTNPNPPP
ldish grilledchicken	PMUPNPPP
ldish haddockandchip	PLUPNPPP
ldish harissa	OMVPNPPP
ldish hoisin	PKVPPPPP
ldish hottomotto	VNNPOPPP
ldish idli	PKUPPPPP
ldish jacketpotato	PLPPTPPP
ldish jeerarice	PVLPNPPP
ldish jerkchickenwithriceandpea	PKOPWPPP
ldish kadalacurry	PTPPLPPP
ldish kadhi	NPUPMPPP
ldish kadhirice	PVPPJPPP
ldish kale	QMTPNPPP
ldish kewpy	PNUPMPPP
ldish kimchi	PQLPTPPP
ldish lamb	PNWPLPPP
ldish lapcheong	PLTPQPPP
ldish lasagna	PMNPUPPP
ldish lemongrass	PMTPPPPP
ldish lentil	PKYPMPPP
ldish longbean	PKUPQPPP
ldish luncheonmeat	OWJPPPPP
ldish margherita	PITPSPPP
ldish masoordal	PMPPTPPP
ldish mattha	PULPOPPP
ldish meepokdry	PPTPMPPP
ldish minceandpotato	PUPPKPPP
ldish moongdal	PLSPQPPP
ldish mozzarella	OMSPQPPP
ldish mushroom	OF[ROPPP
ldish mushroomtoast	PSSPIPPP
ldish mutton	POTPMPPP
ldish naan	PVMPMPPP
ldish nasibiryanichicken	PPUPKPPP
ldish olive	QMPSNPPP
ldish onion	OMTRMPPP
ldish onsenegg	PLRPRPPP
ldish parmesan	OZMPLPPP
ldish passata	PLTPPPPP
ldish pav	OKVPQPPP
ldish pea	OSSPLPPP
ldish peanutsauce	TSMPMPPP
ldish pepper	ONXPKPPP
ldish pepperandonion	PMVPMPPP
ldish pepperoni	PLPPTPPP
ldish poachedegg	PLTPPPPP
ldish pork	NLXPOPPP
ldish porkbelly	PNSPQPPP
ldish porkchoprice	PRSPKPPP
ldish porkkimchi	PNUPLPPP
ldish porkmince	PKVPOPPP
ldish potato	MH_QLPPP
ldish potatobhaji	PLTPPPPP
ldish princestreetpizza	TPOPNPPP
ldish prosciutto	PMUPNPPP
ldish pulledpork	PMSPPPPP
ldish puri	PNRPPPPP
ldish raita	OWLPNPPP
ldish ramen	QLNPUPPP
ldish rasam	PLVPNPPP
ldish readymeal	VOPPLPPP
ldish rendang	PNTPNPPP
ldish rice	PNSQOPPP
ldish ricebowl	SKLPWPPP
ldish ricecake	PJVPQPPP
ldish ricotta	OKZPMPPP
ldish roll	VMNOPPPP
ldish romaine	RLRPPPPP
ldish sagu	PVOPKPPP
ldish salad	QYGOQPPP
ldish salmon	OMVPMPPP
ldish salmonandvegetable	PVPPJPPP
ldish saltandvinegar	PMUPNPPP
ldish sambal	ONUPMPPP
ldish sambar	O[LPKPPP
ldish sauce	SMNNTPPP
ldish sausage	NOVPNPPP
ldish scampiandchip	PMPPSPPP
ldish scrambledeggrice	PUPPKPPP
ldish sesame	PUMPOPPP
ldish sesameoil	PJVPPPPP
ldish sesamepaste	PLTPPPPP
ldish shrimp	OIXPQPPP
ldish shrimpcracker	PUNPNPPP
ldish shrimpnoodle	PPVPJPPP
ldish skewer	YPPPIPPP
ldish soba	PIYPOPPP
ldish soup	ONOPUPPP
ldish sourcream	OQMUOPPP
ldish soy	PVMPMPPP
ldish soymilk	PXJPOPPP
ldish soysauce	POSPOPPP
ldish spam	RLUONPPP
ldish spice	WOLPOPPP
ldish spinach	NKYPNPPP
ldish sprout	PMTPOPPP
ldish steamedegg	PJWPPPPP
ldish stew	PPLPTPPP
ldish stickyrice	SMRPOPPP
ldish stirfry	VNNPNPPP
ldish stuffing	TNSPKPPP
ldish sweet	PRSPMPOP
ldish sweetpotato	PJVPPPPP
ldish tahini	PLTPPPPP
ldish tamagosushi	PPTPLPPP
ldish teriyakichicken	OKUPQPPP
ldish toast	OOWPLPPP
ldish tofu	OLYPLPPP
ldish tomyam	PLVPMPPP
ldish toordal	PLTPPPPP
ldish tortilla	PKUQPPPP
ldish tostada	PIUPSPPP
ldish tuna	PJUOSPPP
ldish tunamayonnaise	PMWPMPPP
ldish ume	OMUPNPPP
ldish vegetable	PIYPMPPP
ldish vermicelli	PPUPKPPP
ldish vinegar	MRVPKPPP
ldish wedgewithsourcreamandsweetchili	PYOPIPPP
ldish whiterice	PVLPOPPP
ldish whitesauce	PLVQNPPP
ldish wingandchip	PUPPKPPP
ldish wontonmeedry	PPUPKPPP
ldish youtiao	OLXPMPPP
ldish ytfdry	PPVPJPPP
ldish zichar	WNOPLPPP
ldish 烫青菜	PTMPOPPP
ldrink apple	PHUPSPPP
ldrink carrot	PKVPPPPP
ldrink cracker	PMPPTPPP
ldrink cucumber	PLUPPPPP
ldrink egg	SLOMTPPP
ldrink ginger	PLUPPPPP
ldrink orange	OJVPQPPP
ldrink salt	PPMPTPPP
ldrink sugar	SJRPRPPP
ldrink sweet	POUPLPPP
ldrink water	PPTPLPPP
ldrink watermelon	POTPMPPP
legg arugula	PWKPNPPP
legg avocado	OTMPPPPP
legg cauliflowerrice	PMPPSPPP
legg cheese	QQIPVPPP
legg cracker	PTLPPPPP
legg egg	PE\\POPPP
legg feta	PWLPMPPP
legg ham	OTKROPPP
legg hamandcheeseomelette	PMOPTPPP
legg hollandaise	LLXPPPPP
legg milk	PMVPMPPP
legg mushroom	PWJPPPPP
legg pav	PUKPPPPP
legg poachedegg	PJVPPPPP
legg porkcongee	PLPPUPPP
legg salmon	PKUPQPPP
legg sourdough	PWMPMPPP
legg soymilk	PSMPPPPP
legg spinach	PTJPSPPP
legg toast	NZJPOPPP
legg vegetable	PLOPUPPP
lfish aioli	PTOPMPPP
lfish avocado	PLOPUPPP
lfish basil	PMOPTPPP
lfish beet	PSOPNPPP
lfish broccoli	PULPOPPP
lfish brownrice	PZIPMPPP
lfish cabbage	PUMPNPPP
lfish chip	PWNPLPPP
lfish dill	PNOPTPPP
lfish egg	PTIPSPPP
lfish greeksalad	PTPPLPPP
lfish mayonnaise	OPMPTPPP
lfish mushroom	PMPPTPPP
lfish noodle	PRNPPPPP
lfish oil	PRJPTPPP
lfish papadum	PJVPPPPP
lfish pea	OVMPOPPP
lfish potato	RSMPOPPP
lfish rice	PVNPLPPP
lfish salad	PJTPSPPP
lfish shrimp	PMVPMPPP
lfish soba	PUNPNPPP
lfruit almondbutter	PSNPOPPP
lfruit bananasmoothy	PMPPSPPP
lfruit blueberry	PSQPLPPP
lfruit cheddar	PWMPMPPP
lfruit cheese	QUOPLPPP
lfruit cheesetea	PLPPTPPP
lfruit chia	PVLPOPPP
lfruit chiaseed	PRPPNPPP
lfruit cream	TSLPMPPP
lfruit ginger	PKOPVPPP
lfruit green	PRTPKPPP
lfruit greentea	PLPPTPPP
lfruit honey	OXMOMPPP
lfruit icecream	PUNPNPPP
lfruit jam	SHONYPPP
lfruit juice	PMSNQPPP
lfruit latte	PUPPLPPP
lfruit lime	OJNPYPPP
lfruit mango	QIQPUPPP
lfruit nut	RMPPRPPP
lfruit oat	OVJPPPPP
lfruit oatmeal	UMNPQPPP
lfruit papaya	PTPPLPPP
lfruit peanutbutter	PWIPPPPP
lfruit prosciutto	PULPPPPP
lfruit raspberry	TMQPNPPP
lfruit salsa	PKPPUPPP
lfruit sugar	MSPSNPPP
lfruit tajin	OSOPOPPP
lfruit toast	TLNOSPPP
lfruit vodkaseltzer	PMPPSPPP
lfruit yogurt	PYKPLPPP
lgrain blackbean	PSQPNPPP
lgrain chicken	RTKPOPPP
lgrain chickpea	PTMPOPPP
lgrain corn	PKPPVPPP
lgrain cream	PLMPWPPP
lgrain dressing	PPIPWPPP
lgrain egg	PTLPPPPP
lgrain milk	PPLPUPPP
lgrain passata	PUNPNPPP
lgrain pesto	SVJPNPPP
lgrain porkfloss	PSOPNPPP
lgrain porknoodle	PPSPMPPP
lgrain rao	PWMPMPPP
lgrain rice	OJSRQPPP
lgrain roastedvegetable	PSNPOPPP
lgrain salad	PLPPTPPP
lgrain sauce	NRSRKPPP
lgrain shrimp	RULPNPPP
lgrain soup	PLNPVPPP
lgrain soysauce	PTOPMPPP
lgrain sprout	PSMPOPPP
lgrain tomato	PUNPNPPP
lgrain tuna	PWKPNPPP
lmeat apple	PKNPWPPP
lmeat applesauce	PUMPNPPP
lmeat arrozcongandule	PTPPMPPP
lmeat avocado	PLPPUPPP
lmeat bacon	PKOPVPPP
lmeat basil	PJVPPPPP
lmeat bean	PMNPVPPP
lmeat butter	PUMPNPPP
lmeat cabbage	PVNPLPPP
lmeat carrot	PVPPJPPP
lmeat cheese	PQMPRPPP
lmeat congeeheiya	VONPMPPP
lmeat couscous	PVOPLPPP
lmeat demiglace	PKUPPPPP
lmeat drumstick	PLMPWPPP
lmeat edamame	PVNPMPPP
lmeat egg	PUMPOPPP
lmeat garlicbutter	PJVPPPPP
lmeat gravy	PPLPTPPP
lmeat hotsauce	PLNPUPPP
lmeat jumeokbap	PTPPLPPP
lmeat ketupat	PUOPLPPP
lmeat kimchi	PUOPLPPP
lmeat leek	PLPPTPPP
lmeat mash	PUMPOPPP
lmeat pea	OWNPMPPP
lmeat pepper	PLNPWPPP
lmeat pesto	PKPPUPPP
lmeat potato	QUHNTPPP
lmeat provolone	PLPPTPPP
lmeat rice	NSJQUPPP
lmeat roti	PWPPJPPP
lmeat saladchicken	PUPPKPPP
lmeat sauce	PKORTPPP
lmeat spicyrice	PVNPMPPP
lmeat spinach	PKQPTPPP
lmeat stuffing	PUNPNPPP
lmeat sweetpotato	PTMPOPPP
lmeat tbone	PMOPTPPP
lmeat tomato	PKQPTPPP
lmeat vegetable	PNKPWPPP
lmeat whitesauce	PVNPLPPP
lmeat wing	TMNPPPPP
lmeat wrap	UOOPNPPP
lmilk banana	PVOPKPPP
lmilk cooky	UPOMOPPP
lmilk flatwhite	PMPPSPPP
lmilk oatmilk	OVOPMPOP
lmilk sugar	OSNQNPPP
lnut banana	QNMPTPPP
lnut bread	PLOPUPPP
lnut brownsugar	PUNPNPPP
lnut chocolate	POMPTPPP
lnut crisp	UMPPOPPP
lnut dryroasted	PLUPOPPP
lnut greentea	PUPPLPPP
lnut hogroasted	VOOPMPPP
lnut icedcoffee	PLPPTPPP
lnut milk	PKOPVPPP
lnut nut	PMPPTPPP
lnut peanutbutter	PMOPUPPP
lnut raisin	PLUPOPPP
lnut rice	PLOPUPPP
lnut scrambledegg	TONPNPPP
lnut strawberry	PUOPKPPP
lpotato bean	OYLPLPPP
lpotato butter	PMTQNPPP
lpotato chickensalt	PKWPOPPP
lpotato green	PUPPLPPP
lpotato smashedavocado	PSOPNPPP
lpotato tunamayonnaise	PVLPNPPP
lpotato vegetable	PTPPLPPP
lpowder banana	PSNPPPPP
lpowder nonfatmilk	PSMPPPPP
lsandwich apple	QTLPOPPP
lsandwich arugula	PJVPPPPP
lsandwich avocado	RDZPOPPP
lsandwich bacon	LPTTLPPP
lsandwich baguette	PLVPNPPP
lsandwich batatavada	PLTPPPPP
lsandwich beefpatty	POSPNPPP
lsandwich boiledegg	PTLPPPPP
lsandwich bread	QJSPQPPP
lsandwich bulgur	PUNPNPPP
lsandwich bun	NKSPTPPP
lsandwich burgerwithcheese	PNUPMPPP
lsandwich burgerwiththelot	POLPWPPP
lsandwich butter	PHWPQPPP
lsandwich cheddar	PHYPOPPP
lsandwich cheese	NJSRSPPP
lsandwich chicken	QJWPNPPP
lsandwich corn	PSQPMPPP
lsandwich cornedbeef	PLTPPPPP
lsandwich crisp	QVOPLOOP
lsandwich croissant	LMWPPPPP
lsandwich dietcoke	PRNPPPPP
lsandwich egg	OGXPSPPP
lsandwich englishmuffin	PNSPOPPP
lsandwich fry	O\\LNKPPP
lsandwich garlicsauce	OIXPPPPP
lsandwich green	RPJPTPPP
lsandwich ham	OF\\POPPP
lsandwich hashbrown	QULNPPPP
lsandwich hummus	PMWPMPPP
lsandwich lettuce	MLZPNPPP
lsandwich lettucewrap	PLTPPPPP
lsandwich mayonnaise	MMQUPPPP
lsandwich multigrain	NOXPKPPP
lsandwich multigrainbread	PNTPNPPP
lsandwich mustard	PNTPOPPP
lsandwich onion	NJYRMPPP
lsandwich onionring	PUNPNPPP
lsandwich paratha	NOTPPPPP
lsandwich pav	PLTPPPPP
lsandwich peanutbutter	PLRPRPPP
lsandwich poachedegg	PRNPPPPP
lsandwich porkroll	UPNPMPPP
lsandwich potato	KQNTRPPP
lsandwich provolone	ONUPNPPP
lsandwich rasherofbacon	PIVPRPPP
lsandwich roastedbeef	PLTPPPPP
lsandwich rye	ONQPRPPP
lsandwich sausage	OKQRTPPP
lsandwich shaobingwithegg	PTOPMPPP
lsandwich skippy	OMWOOOOO
lsandwich smallfry	PXLPNPOP
lsandwich sourdough	PHZPOPPP
lsandwich sub	NLUPRPPP
lsandwich sweetpotatofry	PTLPPPPP
lsandwich toast	PLSPRPPP
lsandwich tomato	QKTRNPPP
lsandwich tomatosauce	PNOPSPPP
lsandwich tomatosoup	PUNPNPPP
lsandwich tortilla	PLRPRPPP
lsandwich tunameltonrye	POTPMPPP
lsandwich turkey	OMVPOPPP
lsandwich tzatziki	PKWPOPPP
lsandwich water	QVJPOPPP
lsandwich whitebread	PLRPSPPP
lsandwich wholemeal	NOXPLPPP
lsauce arugula	PROPOPPP
lsauce caper	PVOPLPPP
lsauce carrot	PWNPKPPP
lsauce halfandhalf	PKOPVPPP
lsauce lemon	PTLPPPPP
lsauce lettuce	PLPPTPPP
lsauce onion	PJPPVPPP
lsauce pea	PLPPTPPP
lsauce pita	PWNPLPPP
lsauce rice	OPLPVPPP
lsauce salmon	POMPTPPP
lsauce salsa	PTOPMPPP
lsauce tomato	PLNPVPPP
lsauce whitesauce	PJOPWPPP
lshake almondbutter	PJVPPPPP
lshake banana	PI[PMPPP
lshake cafelatte	PKTPRPPP
lshake chocolate	PLVPNPPP
lshake coconutwater	OJTPRPPP
lshake flaxseed	PMTPOPPP
lshake frozenberry	PNRPPPPP
lshake honey	PJVPPPPP
lshake juice	VPMPMPPP
lshake lowfatmilk	PNRPPPPP
lshake milk	PIWPQPPP
lshake nonfatmilk	PKUPPPPP
lshake oat	PMVPMPPP
lshake oatmilk	PIVPQPPP
lshake peach	QMQORPPP
lshake peanutbutter	PIVPQPPP
lshake proteinpowder	PLRPRPPP
lshake soymilk	PJVPPPPP
lshake spinach	SLSPNPPP
lshake strawberry	OMWPNPPP
lshake vanillaicecream	PLUPOPPP
lshake water	RJUPOPPP
lshake whey	PIWPQPPP
lshake yogurt	PMSPPPPP
lsnack avocado	PYKPMPPP
lsnack bry	NUNPPPPP
lsnack butter	ONNOVPPP
lsnack caramel	MMVPPPPP
lsnack cheddar	PONPSPPP
lsnack cheese	RUMPMPPP
lsnack chocolate	PUQPKPPP
lsnack cornpotage	PMTPPPPP
lsnack frenchoniondip	PVOPLPPP
lsnack ham	PTMPPPPP
lsnack jagarikosalad	PPXPHPPP
lsnack salsa	OXLPNPPP
lsnack sourcream	PJSPSPPP
lsnack tuna	PUMPOPPP
lsnack turkey	PTLPPPPP
lsoup ajitama	PJVPPPPP
lsoup apple	VKQPNPPP
lsoup avocado	PUKPPPPP
lsoup ayam	PNKPWPPP
lsoup banmiansoup	PPUPKPPP
lsoup bean	NOWPMPPP
lsoup beef	ONWPMPPP
lsoup begedil	PUKPPPPP
lsoup bowl	MOOOOPUQ
lsoup bread	OTPONPPP
lsoup broccoli	PLTPPPPP
lsoup broth	PMNQTPPP
lsoup brownrice	PYIPOPPP
lsoup butter	POTPMPPP
lsoup carrot	PKWPOPPP
lsoup chashu	OLVPNPPP
lsoup cherry	VNLPPPPP
lsoup chicken	POYPIPPP
lsoup chickenandnoodle	PNUPMPPP
lsoup chickennoodle	PM[PIPPP
lsoup chickennoodlesoup	OOKPWPPP
lsoup cilantro	OQKQSPPP
lsoup clam	PLUPOPPP
lsoup corn	OOTPNPPP
lsoup cream	PNTPNPPP
lsoup eggnoodle	PHXPPPPP
lsoup fishball	PLUPOPPP
lsoup fishcake	PKVPOPPP
lsoup friedtofu	PRKPSPPP
lsoup gravy	MPMSSPPP
lsoup jangjorim	PVKPPPPP
lsoup katsu	VONPMPPP
lsoup mandu	PSMPPPPP
lsoup meekia	PKUPQPPP
lsoup meesua	PVKPPPPP
lsoup mochi	PMSPPPPP
lsoup nasiimpit	PLTPPPPP
lsoup oil	PTQPKPPP
lsoup peanut	NNPUPPPP
lsoup potato	PJ[PMPPP
lsoup radish	PLUPPPPP
lsoup rib	OLUPPPPP
lsoup rice	M\`JRHPPP
lsoup ricenoodle	PJVPPPPP
lsoup roll	MYMPMPPP
lsoup shrimp	PLUPOPPP
lsoup somen	PKVPOPPP
lsoup soup	YNMRIPPP
lsoup sourcream	PULPOPPP
lsoup store	VKOPPPPP
lsoup tofu	PLXPLPPP
lsoup tomatosoup	PMVPNPPP
lspice oliveoil	PTOPLPPP
lspice rice	PLPPTPPP
lspice tea	PNPPSPPP
lsugar butter	PKOPUPPP
lsugar honey	PLPPTPPP
lsugar toast	NMPPUPPP
lsugar yoajung	TOPPMPPP
lsweet almond	PMXPKPPP
lsweet almondmilk	PJVPPPPP
lsweet anko	OKYPMPPP
lsweet bacon	TUMLNPPP
lsweet bakewelltart	POUPLPPP
lsweet banana	OJVPQPPP
lsweet batter	SNKPTPPP
lsweet berry	OUNPOPPP
lsweet birthdaycake	PLUPOPPP
lsweet brioch	PMSPPPPP
lsweet brownsugar	PLWPMPPP
lsweet butter	PVOPKPPP
lsweet cappuccino	PTOPMPPP
lsweet challah	PKUPPPPP
lsweet chiaseed	PLTPPPPP
lsweet chocolate	PLSPRPPP
lsweet chocolateicing	PMOPUPPP
lsweet cocoa	OKSPSPPP
lsweet coffee	OQTPLPPP
lsweet cookydough	PLSPQPPP
lsweet creamcheeseicing	PKTPQPPP
lsweet creamtea	PUPPKPPP
lsweet custard	MQVQKPPP
lsweet egg	PFZPQPPP
lsweet frappuccino	PLPPTPPP
lsweet fruit	PKLPYPPP
lsweet ginger	SSKPPPPP
lsweet grahamcracker	PLUPOPPP
lsweet grape	PKRPSPPP
lsweet hawthorn	OLUPOPPP
lsweet icing	NJTQTPPP
lsweet jelly	POSPNPPP
lsweet kcalmatecheese	PPVPJPPP
lsweet ladyfinger	PLTPPPPP
lsweet maplesyrup	OVMPOPPP
lsweet marshmallow	POXPJPPP
lsweet milk	STPOKPPP
lsweet milktea	PMPPSPPP
lsweet oat	NMSPRPPP
lsweet peanutbuttercup	POUPMPPP
lsweet pepper	UMNOPPPP
lsweet pistachio	PJYPMPPP
lsweet potato	RNPPQPPP
lsweet puffpastry	PKUPPPPP
lsweet redbean	OLYPMPPP
lsweet sconewithclottedcreamandjam	PXOPIPPP
lsweet soymilk	PKUPPPPP
lsweet stickyrice	PJWPOPPP
lsweet sugar	TLOORPPP
lsweet sweet	NNTPQPPP
lsweet sweetpotato	PJWPPPPP
lsweet syrup	NTQPNPPP
lsweet taro	PMUPOPPP
lsweet tea	KUPPPPPP
lsweet walnut	OJVPQPPP
lsweet whippedcream	OPUONPOP
lsweet whitechocolate	PNWPLPPP
lsweet youtiao	PUKPPPPP
lsweet yumcha	SOOPOPPP
lundefined 196doublelemon	OKNSUPPP
lundefined 5star	ULPPPPPP
lundefined apple	OUOOOPPP
lundefined asparagus	OTOPMPPP
lundefined baconeggandcheese	UKPPPPPP
lundefined baconroll	TMPPPPPP
lundefined banana	LTOPRPPP
lundefined bean	TIRPRPPP
lundefined berry	TKRPOPPP
lundefined blackeyedpea	VLPPOPPP
lundefined bowl	QMPPRTOO
lundefined bread	UIQPQPPP
lundefined breadandbutter	TLPPPPPP
lundefined brisket	QPTPLPPP
lundefined broccoli	NPTPNPPP
lundefined brownsugar	NPOPTPPP
lundefined bun	ULPOPPPP
lundefined butter	SJOOUPPP
lundefined candy	TKPPPPPP
lundefined cappuccino	LTPPPPPP
lundefined caramel	SLQPQPPP
lundefined chapati	NRPPPPPP
lundefined cheddar	PMPPSPPP
lundefined cheese	OOUPNPPP
lundefined chickenrice	SKTPMPPP
lundefined chickenthigh	OPNPTPPP
lundefined chip	RJTORPPP
lundefined cinnamon	PNTPOPPP
lundefined cinnamonroll	TLPPPPPP
lundefined cocoa	TLPPPPPP
lundefined coconutwater	NPOPTPPP
lundefined cortado	LTPPPPPP
lundefined crabby	TLPPPPPP
lundefined cracker	PNUPMPPP
lundefined crackling	VJPPPPPP
lundefined crepe	MSPPPPPP
lundefined custard	YGPPQPPP
lundefined cutting	SMPPPPPP
lundefined dabba	WIPPPPPP
lundefined dietcoke	TJTOPPPP
lundefined egg	UNKPTPPP
lundefined fish	VKPPPPPP
lundefined friedchicken	UJOPSPPP
lundefined glazeddoughnut	VKPPPPPP
lundefined gnocchi	MSSPLPPP
lundefined green	NQOPUNOO
lundefined halfbaked	XHPPPPPP
lundefined herb	SMPPPPPP
lundefined honey	TLPPQPPP
lundefined hotelbreakfast	TLPPPPPP
lundefined ice	UKPPPPPP
lundefined jelly	KWOPPPPP
lundefined jerseymikeregular	UKPPPPPP
lundefined kebab	UKPPPPPP
lundefined kimchi	RKQPRPPP
lundefined lemon	UHRPQPPP
lundefined lemonpepper	PNVPMPPP
lundefined maple	PLTPPPPP
lundefined maplesyrup	PLOPTPPP
lundefined mealprepbox	WJPPOPPP
lundefined milk	THQPTPPP
lundefined minestrone	LUPPPPPP
lundefined mint	SJOPTPPP
lundefined munchy	TLPPPPPP
lundefined mutton	TLPPPPPP
lundefined natto	MSPPPPPP
lundefined ninetyninecone	ULPPPPPP
lundefined noodle	NSPPQOPP
lundefined oat	NSNPSOOP
lundefined oatmeal	NTOPPOPP
lundefined oldfashioned	UMPPOOPP
lundefined olive	UKOPRPPP
lundefined omelette	LTPPPPPP
lundefined oreo	MUOPOPPP
lundefined oysteregg	PNVPMPPP
lundefined padthai	UKPPPPPP
lundefined papaya	KSPPQPPP
lundefined parmesan	PKSPRPPP
lundefined peanutbutter	QHRPVPPP
lundefined peasoup	UKPPPPPP
lundefined pepper	TMOPPPPP
lundefined pie	RNPPPPPP
lundefined porkchop	OSLPSPPP
lundefined proat	TLPPPPPP
lundefined proteinbar	MVPPMPPP
lundefined rasher	VKPPPPPP
lundefined rice	WIRNQPPP
lundefined riceandgreen	PMVPMPPP
lundefined risotto	LVOPOPPP
lundefined roll	VIQQPPPP
lundefined rye	TJNPTPPP
lundefined sabzi	SKPPRPPP
lundefined salad	KUNPSPPP
lundefined saladbar	UKPPPPPP
lundefined sauce	RMNPTPPP
lundefined seed	TJPPSPPP
lundefined shady	UKPPPPPP
lundefined shiro	PTPPLPPP
lundefined shortstack	RKPPPTPP
lundefined skyr	KUPPQPPP
lundefined smallfry	VJQPPPPP
lundefined smoothy	LUPPPPPP
lundefined soymilk	PJOPWPPP
lundefined squash	SHPPUPPP
lundefined sugar	TJROQPPP
lundefined sweet	TMNPQPPP
lundefined sweetpotato	RJQPSPPP
lundefined syrup	UHOPSPPP
lundefined taromilktea	ULPPOPPP
lundefined tea	SOOPOPPP
lundefined toast	OTNPQOPP
lundefined tomato	UMPPNPPP
lundefined tuna	NNPPUPPP
lundefined tunainspringwater	PIUPRPPP
lundefined turkeysandwich	PKUPPPPP
lundefined water	VJOORPPP
lundefined whey	PQNPRPPP
lundefined wholefoodhotbar	XJPPOPPP
lundefined wholemeal	LWOPQOPP
lundefined wholemilk	OPOPSOPP
lundefined wine	ULPPPPPP
lundefined wing	TLOPQPPP
lundefined yogurtcoveredraisin	PHVPRPPP
lundefined zichar	TLPPOPPP
lundefined 小龙虾	WLPPMPPP
lvegetable apple	POMPUPPP
lvegetable applejuice	PKPPVPPP
lvegetable avocado	PRMPPPPP
lvegetable beef	PPLPTPPP
lvegetable beer	PUPPLPPP
lvegetable beet	PNMPVPPP
lvegetable blackbean	PPLPTPPP
lvegetable bread	NSORNPPP
lvegetable brownrice	POMPTPPP
lvegetable carrot	PQMPSPPP
lvegetable cheese	POMPTPPP
lvegetable chip	QKOPUPPP
lvegetable cob	ULOPPPPP
lvegetable corn	ONRPPPPP
lvegetable dal	PXOPIPPP
lvegetable fish	PNMPVPPP
lvegetable frittata	PJPPVPPP
lvegetable garlic	PLTPPPPP
lvegetable green	OLUOTOOO
lvegetable ham	ONNPVPPP
lvegetable hummus	PROPOPPP
lvegetable kale	OQTPMPPP
lvegetable lemon	PZKPLPPP
lvegetable lentilsoup	PKPPVPPP
lvegetable lightmayonnaise	PRSPKPPP
lvegetable moongdal	PVOPKPPP
lvegetable papaya	PPLPTPPP
lvegetable pea	PSRPLPPP
lvegetable peanutbutter	PUNPMPPP
lvegetable pepper	UPKPPPPP
lvegetable pita	OROSMPPP
lvegetable poachedegg	PSOPNPPP
lvegetable pork	POKPWPPP
lvegetable porkribsoup	PKOPVPPP
lvegetable potato	TORLOPPP
lvegetable rice	OYMRJPPP
lvegetable ricebowl	PMPPSPPP
lvegetable risotto	PLPPUPPP
lvegetable romaine	ONUPNPPP
lvegetable sabzi	PLPPTPPP
lvegetable salad	PHOPYPPP
lvegetable salmon	PLVPMPPP
lvegetable salt	OUOSKPPP
lvegetable sausage	PSNPPPPP
lvegetable sesameseed	PTOPMPPP
lvegetable soysauce	PKMPYPPP
lvegetable spaghetti	PKPPUPPP
lvegetable spinach	PMRPRPPP
lvegetable stickyrice	PUKPPPPP
lvegetable sweet	PVMPMPPP
lvegetable tagliatelle	PKPPUPPP
lvegetable tahini	PVMPMPPP
lvegetable toast	PONPSPPP
lvegetable tofu	PKOPVPPP
lvegetable tomato	PTKPRPPP
lvegetable tomatosauce	PLPPUPPP
lvegetable yogurt	PUOPLPPP
lyogurt banana	RTLPOPPP
lyogurt blueberry	PTNPNPPP
lyogurt bostoncream	PNUPMPPP
lyogurt granola	MWMRMPPP
lyogurt kiwi	PVKPOPPP
lyogurt lemon	PMTPOPPP
lyogurt mango	MKWPQPPP
lyogurt passionfruit	PWLPMPPP
lyogurt pie	PPMPTPPP
lyogurt strawberry	PNSPOPPP
lyogurt yogurt	OIUPTPPP
malcohol name  alcohol	MN\\OMPOO
malcohol name  drink	PLLPXPPP
malcohol name  fruit	PFWOSPPP
malcohol name  sauce	SMOORPPP
malcohol name  snack	NYOPKPPP
malcohol name  sweet	SOTPKPPP
malcohol name and alcohol	MNNO[OOO
malcohol name and drink	PGOPZPPP
malcohol name and snack	MVOPMPPP
malcohol name comma alcohol	PIYPNPPP
malcohol name with alcohol	PF\\POPPP
malcohol name with drink	PJYPMPPP
malcohol part  alcohol	PPOPRPPP
malcohol part  cafe	PPUPLPPP
malcohol part  drink	OONPTPPP
malcohol part  fruit	ONXPLPPP
malcohol part and drink	OMYPKPPP
malcohol part with alcohol	OLUPPPPP
malcohol part with drink	PJWPOPPP
mbean name  dish	RIMPXPPP
mbean name  egg	PWMPKPPP
mbean name  fish	PULPOPPP
mbean name  grain	PUPPLPOP
mbean name  sauce	PXNPJPPP
mbean name  vegetable	PUKPPPPP
mbean name and grain	PMPPTPPP
mbean name and meat	PUNPLPPP
mbean name comma dish	PULPOPPP
mbean name on bread	PWLPNPPP
mbean name with grain	PTLPPPPP
mbean part  bean	PPNPRPPP
mbread name  bread	NJRPWPOP
mbread name  cafe	RXOPFPPP
mbread name  cereal	RTOPKPPP
mbread name  cheese	PYMPJPPP
mbread name  dish	NZOPIPPP
mbread name  drink	PWOPJPPP
mbread name  egg	PXMPLPPP
mbread name  fat	NZNRIPPP
mbread name  fish	UTMLNPPP
mbread name  fruit	WOLPNPPP
mbread name  nut	PTLSMPPP
mbread name  sandwich	QJQPVPPP
mbread name  sauce	QYMPIPPP
mbread name  vegetable	N[NPJPPP
mbread name  yogurt	PULPOPPP
mbread name and dish	MZOPJPPP
mbread name and fat	OUOPMPPP
mbread name and vegetable	PUPPKPPP
mbread name comma bread	PKQPUPPP
mbread name comma dish	PTMPOPPP
mbread name comma meat	PTMPPPPP
mbread name in fat	PTMPPPPP
mbread name with bean	OVLPNPPP
mbread name with bread	PIXPOPPP
mbread name with dish	OWLPOPPP
mbread name with fat	OXLPNPPP
mbread name with fruit	RLNPUPPP
mbread name with nut	OYKPOOPP
mbread name with sauce	PXLPNPPP
mbread name with sugar	N^HPMPPP
mbread name with sweet	PUKPPPPP
mbread name with yogurt	OTNPOPPP
mbread part and cured	LPTPPPPP
mcafe name  alcohol	WNNNPPPP
mcafe name  bean	SNHRTPPP
mcafe name  bread	PWOPJPPP
mcafe name  cafe	QBVN]ONO
mcafe name  cereal	PJRPUPPP
mcafe name  grain	TNOPPPPP
mcafe name  milk	OLURNPPP
mcafe name  nut	QKXPMPPP
mcafe name  sauce	LPRWMPPP
mcafe name  sugar	NMOURPPP
mcafe name  vegetable	TNPOPPPP
mcafe name and sweet	KWNSMPPP
mcafe name comma cafe	PFZPQPOP
mcafe name madewith drink	PPLPUPPP
mcafe name madewith milk	PLWPNPPP
mcafe name madewith sweet	PNRPPPPP
mcafe name stop milk	PLPPTPPP
mcafe name with drink	PNTPNPPP
mcafe name with fruit	RLSPOPPP
mcafe name with milk	OLUPPPPP
mcafe name with spice	ULQPOPPP
mcafe name with sugar	ORMPRPPP
mcafe name with sweet	RUIPPPPP
mcafe part  cafe	NKURPPPP
mcafe part  milk	LNVORPPP
mcafe part  sweet	OQJRUPPP
mcafe part and milk	PMTPPPPP
mcafe part and sugar	PXIPOPPP
mcafe part with sugar	PWIPPPPP
mcereal name  bread	VRONLPPP
mcereal name  cereal	OJSOWPOO
mcereal name  dish	TOOPOPPP
mcereal name  drink	OLTPPPPP
mcereal name  egg	PUNPMPPP
mcereal name  fruit	QYJPLPPP
mcereal name  milk	NaIPIPPP
mcereal name  nut	OUPPLPPP
mcereal name  powder	OUMPNPPP
mcereal name  sugar	NNWPMPPP
mcereal name  sweet	XJLPRPPP
mcereal name  yogurt	PUMPNPPP
mcereal name and milk	PWMPLPPP
mcereal name comma cereal	PKVPPPPP
mcereal name comma fruit	SQKPQPPP
mcereal name comma milk	PYJPOPPP
mcereal name with drink	PMWPMPPP
mcereal name with fruit	OXIPQPPP
mcereal name with milk	O^FPNPPP
mcereal name with nut	PVGPSPPP
mcereal name with powder	PTLPPPPP
mcereal name with sugar	PUMPOPPP
mcereal name with yogurt	ORPPOPPP
mcereal part  cereal	PPKPVPPP
mcereal part  drink	PPNPSPPP
mcereal part  fruit	OOSPOPPP
mcereal part and milk	PJVPPPPP
mcereal part comma egg	PLTPPPPP
mcereal part comma fruit	PMTPPPPP
mcereal part comma milk	PKUPPPPP
mcereal part comma nut	PMSPPPPP
mcereal part madewith drink	PLUPOPPP
mcereal part with fruit	PWJPPPPP
mcheese name  bread	RLMPVPPP
mcheese name  cured	PWOPJPPP
mcheese name  dish	PJNQWPPP
mcheese name  egg	PGOPZPPP
mcheese name  fruit	NYKPNPPP
mcheese name  snack	PVNPKPPP
mcheese name  spice	PWMPLPPP
mcheese name  sugar	PWNPKPPP
mcheese name  sweet	PLOPVPPP
mcheese name and dish	PJPPVPPP
mcheese name and sauce	PJOPWPPP
mcheese name and vegetable	OMNPVPPP
mcheese name comma vegetable	PNMPVPPP
mcheese name madewith fat	POMPUPPP
mcheese name with fruit	OVKPPPPP
mcheese name with sweet	PNOPTPPP
mcheese name with vegetable	PVLPOPPP
mcured name  bean	PUNPMPPP
mcured name  cheese	PTLPPPPP
mcured name  cured	TPKPSPPP
mcured name  dish	PGNP\\PPP
mcured name  egg	OUMPPPPP
mcured name  fruit	PUOPLPPP
mcured name  grain	PKPPUPPP
mcured name  sandwich	PLOPUPPP
mcured name  sauce	PLNPVPPP
mcured name  sugar	PUPPKPPP
mcured name  vegetable	OTKPRPPP
mcured name comma bread	PTMPPPPP
mcured name comma cheese	PWMPLPPP
mcured name comma dish	PWNPLPPP
mcured name comma vegetable	PPNPRPPP
mcured name with fruit	PTLPPPPP
mcured name with potato	PSMPPPPP
mdish name  alcohol	SSNPLPPP
mdish name  bean	MPZPIPPP
mdish name  bread	RLTPNPPP
mdish name  cafe	P]NPEPPP
mdish name  cheese	KOXRMPPP
mdish name  cured	PNTQMPPP
mdish name  dish	TPQOQONO
mdish name  drink	NZMRIPPP
mdish name  egg	NQRRMPPP
mdish name  fish	MI_RIPPP
mdish name  fruit	SWLPJPPP
mdish name  grain	SQVOHOPO
mdish name  meat	PPYOIPPP
mdish name  milk	TQOLOPPP
mdish name  potato	OURQKPOP
mdish name  sauce	PSURHPPP
mdish name  snack	PWMPLPPP
mdish name  soup	PWPPJPPP
mdish name  vegetable	NWSQHPPP
mdish name  yogurt	RXNOHPPP
mdish name and bread	NUNPOPPP
mdish name and cafe	OXOPLPPP
mdish name and dish	OTNOSOOO
mdish name and drink	PWMPLPPP
mdish name and fish	QROPNPPP
mdish name and grain	OVOPMPPP
mdish name and sauce	PXNQIPPP
mdish name and soup	PZPPGPPP
mdish name and vegetable	OWMQKPPP
mdish name colon bean	PMUPOPPP
mdish name colon bread	ONSPPPPP
mdish name colon dish	PG[POPPP
mdish name colon fish	PKXPOPPP
mdish name colon grain	OKXOOPPP
mdish name colon meat	OKVPQPPP
mdish name colon sandwich	PNUPNPPP
mdish name comma cafe	MQTPOPPP
mdish name comma cheese	PONPTPPP
mdish name comma dish	QJVPOPPP
mdish name comma drink	PSNPPPPP
mdish name comma egg	PLTPQPPP
mdish name comma grain	QLUPOPPP
mdish name comma nut	PTMPOPPP
mdish name comma sauce	SKUQMPPP
mdish name comma sweet	OZLPLPPP
mdish name in dish	NRJPXOPP
mdish name in fat	PLUPPPPP
mdish name in fruit	UOMPPPPP
mdish name line bread	PTOPNPPP
mdish name line sweet	PTNPOPPP
mdish name madewith dish	PKVPOPPP
mdish name madewith fish	PMTPOPPP
mdish name madewith grain	PHZPOPPP
mdish name madewith sauce	PPMPTPPP
mdish name madewith vegetable	PNRPPPPP
mdish name on bread	PWLPNPPP
mdish name on dish	RNNPTPPP
mdish name on grain	NXNPMPPP
mdish name on vegetable	OUMPOPPP
mdish name stop meat	OJXPOPPP
mdish name stop sugar	VMOPOPPP
mdish name stop sweet	UQMPOPOP
mdish name with bean	OFZPRPPP
mdish name with bread	PUKPPPPP
mdish name with cured	PNQPQPPP
mdish name with egg	PXJPOPPP
mdish name with fat	PTMPPPPP
mdish name with fish	OC]PQPPP
mdish name with grain	OSNPQPPP
mdish name with meat	ONUPOPPP
mdish name with other	PVKPPPPP
mdish name with sandwich	PMWPMPPP
mdish name with sauce	OTQONOPP
mdish name with sugar	PXHPPPPP
mdish name with sweet	SQMPOPPP
mdish name with vegetable	OPUPMPPP
mdish part  alcohol	PPMPTPPP
mdish part  bean	OKVOQPPP
mdish part  cheese	PLWPNPPP
mdish part  cured	POYPIPPP
mdish part  dish	RMUOMPPP
mdish part  egg	OIXPQPPP
mdish part  fat	OPUOMPPP
mdish part  fish	PLSPRPPP
mdish part  fruit	PLVPNPPP
mdish part  grain	OITQRPPQ
mdish part  meat	SNMOVPPP
mdish part  nut	PMXPLPPP
mdish part  other	PNVPMPPP
mdish part  potato	LKZRNPPP
mdish part  sauce	OJSPTPPP
mdish part  snack	NMRTOPPP
mdish part  soup	ONOPTPPP
mdish part  vegetable	OH\\RNPPP
mdish part  yogurt	PMXPLPPP
mdish part and bean	PLVPNPPP
mdish part and bread	OMVPOPPP
mdish part and cheese	PLUPPPPP
mdish part and dish	PKYPMPPP
mdish part and drink	PULPPPPP
mdish part and egg	PLUPPPPP
mdish part and fat	PKXPNPPP
mdish part and grain	NJYPOPPP
mdish part and nut	PLUPOPPP
mdish part and potato	OHZPOPPP
mdish part and sauce	OKYPNPPP
mdish part and snack	OKXPNPPP
mdish part and soup	ONVPNPPP
mdish part and sweet	PKUPPPPP
mdish part and vegetable	OGYPRPPP
mdish part comma cheese	PMTPPPPP
mdish part comma cured	SLQPPPPP
mdish part comma dish	OIYPOPPP
mdish part comma egg	PIWPPPPP
mdish part comma fat	PIXPPPPP
mdish part comma fruit	PMSPPPPP
mdish part comma meat	PLTPPPPP
mdish part comma nut	PJVPPPPP
mdish part comma potato	PIXPPPPP
mdish part comma sauce	OMVPOPPP
mdish part comma vegetable	OH\\ONPPP
mdish part in bread	OJYPNPPP
mdish part in dish	PNSPOPPP
mdish part in sauce	TNQPMPPP
mdish part line bean	PLTPPPPP
mdish part line bread	PKUPPPPP
mdish part line dish	PTMPPPPP
mdish part line potato	PLTPPPPP
mdish part line sauce	PLUPPPPP
mdish part line vegetable	PJWPPPPP
mdish part on grain	OKXPOPPP
mdish part with bread	OWJPPPPP
mdish part with grain	OXIPOPPP
mdish part with sauce	PWMPMPPP
mdish part with vegetable	PKUPPPPP
mdrink name  alcohol	TLMPSPPP
mdrink name  cafe	PHRPVPPP
mdrink name  drink	LIRO\\OOO
mdrink name  egg	PLOPUPPP
mdrink name  fish	SMLPTPPP
mdrink name  fruit	NH[PPPPP
mdrink name  meat	PJNPXPPP
mdrink name  snack	PJSPRPPP
mdrink name  sweet	RPSPLPPP
mdrink name  vegetable	SKTPNPPP
mdrink name  yogurt	LPVOPPPP
mdrink name and drink	PKPPWPPP
mdrink name comma drink	PIYPNPPP
mdrink name with fruit	PJVPPPPP
mdrink name with vegetable	PJWPPPPP
mdrink part  fruit	PNIPYPPP
mdrink part  sugar	SNLOTPPP
mdrink part  vegetable	PMTPPPPP
mdrink part and fruit	PLTPPPPP
mdrink part and sugar	PLVPOPPP
megg name  cafe	OYOPIPPP
megg name  egg	OGYPTOOP
megg name  fish	PUMPNPPP
megg name  fruit	SRMPOPPP
megg name  milk	PVNPLPPP
megg name  vegetable	PWJPPPPP
megg name and bread	PUNPNPPP
megg name and vegetable	PMNPVPPP
megg name comma cured	NWMPNPPP
megg name madewith egg	PMSPPPPP
megg name madewith fat	POKPVPPP
megg name with bread	PYIPOPPP
megg name with cheese	PTJPSPPP
megg name with cured	RTLPOPPP
megg name with egg	PLVPNPPP
megg name with fish	PKQPTPPP
megg name with potato	OTLPQPPP
megg name with snack	PTLPPPPP
megg name with vegetable	QSIPUPPP
megg part  cheese	PPLPTPPP
megg part  egg	PPLPTPPP
megg part  vegetable	OPSPOPPP
megg part and bread	PULPPPPP
megg part and fat	PKVPPPPP
mfat name  dish	PLPPUPPP
mfat name  sugar	RTOPKPPP
mfat name  vegetable	PTOPNPPP
mfish name  bean	QWMPKPPP
mfish name  dish	OMKPYPPP
mfish name  drink	PUOPLPPP
mfish name  grain	PWMPMPPP
mfish name  potato	QYNPJPPP
mfish name  sauce	PTNPNPPP
mfish name  vegetable	PVJPPPPP
mfish name and sauce	PKPPVPPP
mfish name comma grain	PXLPMPPP
mfish name comma potato	NYLPOPPP
mfish name comma snack	PKUPPPPP
mfish name comma vegetable	OYKPNPPP
mfish name on vegetable	NVMPOPPP
mfish name stop sauce	OUOPNPPP
mfish name with alcohol	PUMPOPPP
mfish name with grain	PTKPRPPP
mfish name with sauce	OWMPMPPP
mfish name with vegetable	O\\FPOPPP
mfish part  vegetable	PPSPMPPP
mfruit name  alcohol	RJNOXPPP
mfruit name  cheese	QVOPKPPP
mfruit name  dish	VKMPSPPP
mfruit name  drink	QRMOQPPP
mfruit name  fruit	RNKOWPOP
mfruit name  milk	PTLPPPPP
mfruit name  nut	QXJPNPPP
mfruit name  sauce	SJOPUPPP
mfruit name  shake	PJOPXPPP
mfruit name  spice	PLMPWPPP
mfruit name  sweet	WLLNTPOP
mfruit name and sauce	PUOPMPPP
mfruit name and sugar	OSOOPPPP
mfruit name comma nut	NSQPNPPP
mfruit name comma sauce	TRMPMPPP
mfruit name comma sweet	PUMPNPPP
mfruit name in drink	OOUPMPPP
mfruit name in sugar	OMMPWPPP
mfruit name with cheese	PWJPPPPP
mfruit name with fruit	OSPPOPPP
mfruit name with nut	PZGPOPPP
mfruit name with spice	NTQPOPPP
mfruit name with sugar	PTNPOPPP
mfruit name with yogurt	PWJPPPPP
mfruit part  fruit	PNWPKPPP
mfruit part and fruit	PLTPPPPP
mgrain name  bread	UMQNPPPP
mgrain name  dish	TSKOOPPP
mgrain name  egg	PVMPMPPP
mgrain name  fish	QYKPKPPP
mgrain name  grain	MGSOXPRP
mgrain name  meat	PYKPMPPP
mgrain name  milk	PNNPUPPP
mgrain name  potato	PTOPMPPP
mgrain name  sandwich	TRNPLPPP
mgrain name  sauce	RWLRIPPP
mgrain name  snack	PSPPNPPP
mgrain name  soup	NWPPKPPP
mgrain name  vegetable	MZOPKPPP
mgrain name and dish	PSPPMPPP
mgrain name and egg	PSPPNPPP
mgrain name and meat	UROPJPPP
mgrain name and vegetable	PUMPNPPP
mgrain name comma bean	PTNPPPPP
mgrain name with cheese	PMOPUPPP
mgrain name with egg	PUKPQPPP
mgrain name with meat	QRKPSPPP
mgrain name with sauce	OSIPVPPP
mgrain name with vegetable	POMPUPPP
mgrain part  bean	PQTPKPPP
mgrain part  egg	PPWPJPPP
mgrain part  nut	PKUPPPPP
mgrain part  soup	POTPNPPP
mgrain part  vegetable	PSTPIPPP
mgrain part colon sauce	PTLPOPPP
mgrain part with sauce	PUKPPPPP
mmeat name  bean	PSJPSPPP
mmeat name  bread	OONPSPPP
mmeat name  cured	MMOPXPPP
mmeat name  dish	PMMPWPPP
mmeat name  egg	PRMPQPPP
mmeat name  grain	NZKQMPOP
mmeat name  meat	TMQQPOOO
mmeat name  potato	PWNQJPPP
mmeat name  sandwich	SGLP[PPP
mmeat name  soup	PGNP[PPP
mmeat name  vegetable	OYJPNPPP
mmeat name and cheese	PLOPUPPP
mmeat name and cured	PLOPUPPP
mmeat name and dish	PKOPVPPP
mmeat name and egg	PUOPKPPP
mmeat name and meat	PMPPSPPP
mmeat name and potato	PSNPPPPP
mmeat name colon grain	PTLPPPPP
mmeat name comma dish	PVMPNPPP
mmeat name comma grain	PWJPOPPP
mmeat name comma meat	PJNPYPPP
mmeat name comma potato	PWKPOPPP
mmeat name comma sweet	PTNPNPPP
mmeat name comma vegetable	PPKPVPPP
mmeat name madewith meat	POSPNPPP
mmeat name with dish	PVKPOPPP
mmeat name with fat	PLTPPPPP
mmeat name with grain	PVKPPPPP
mmeat name with potato	OTJPTPPP
mmeat name with sauce	PTJPSPPP
mmeat name with spice	PLUPPPPP
mmeat name with sweet	PTMPPPPP
mmeat name with vegetable	O\\EPQPPP
mmeat part  potato	PWNPLPPP
mmeat part  sauce	PQIQVPPP
mmeat part  vegetable	PYLPKPPP
mmeat part and grain	PTLPPPPP
mmeat part comma vegetable	PLTPPPPP
mmeat part with grain	PUKPPPPP
mmeat part with vegetable	PULPPPPP
mmilk name  cafe	NNPPUPPP
mmilk name  drink	PWOPJPPP
mmilk name  fruit	P\\LPIPPP
mmilk name  sugar	OWNQKPPP
mmilk name with cereal	PTLPPPPP
mnut name  bread	OLQPUPPP
mnut name  dish	TINPUPPP
mnut name  egg	TONPNPPP
mnut name  fruit	RULOOPPP
mnut name  meat	QNJPVPPP
mnut name  milk	PIOPXPPP
mnut name  nut	OIRPWPPP
mnut name  sauce	PKOOWPPP
mnut name  snack	TKOPRPPP
mnut name  spice	STLPMPPP
mnut name  sweet	NIMP\\PPP
mnut name comma sweet	PNLPVPPP
mnut name with nut	PLOPUPPP
mnut part  sweet	LOVPPPPP
mpotato name  bean	PVLPOPPP
mpotato name  bread	MVOONPPP
mpotato name  dish	PSNPPPPP
mpotato name  drink	PUNPMPPP
mpotato name  potato	LPQOVOOO
mpotato name  sauce	PXNPJPPP
mpotato name  soup	POOPRPPP
mpotato name and vegetable	PVOPLPPP
mpotato name comma dish	PSMPPPPP
mpotato name comma potato	PMUPNPPP
mpotato name with bean	PTMPOPPP
mpotato name with bread	PSMPPPPP
mpotato name with dish	PRKPTPPP
mpotato name with sauce	PPLPUPPP
mpowder name  milk	PTNPNPPP
mpowder name  sweet	PNVPLPPP
mpowder name comma fruit	PSNPPPPP
msandwich name  bread	LJSSTPPP
msandwich name  cafe	RYOPFPPP
msandwich name  cheese	MPTPOPPP
msandwich name  cured	LKZSLPPP
msandwich name  dish	OTOROOOP
msandwich name  drink	QXMOKPPP
msandwich name  egg	OJ[PMPPP
msandwich name  fruit	TWLPIPPP
msandwich name  meat	NM]PIPPP
msandwich name  sandwich	QPPOTOOO
msandwich name  sauce	OQPRMPPP
msandwich name  snack	QVLPMPPP
msandwich name  vegetable	NORULPPP
msandwich name and drink	PXOPIPPP
msandwich name and potato	OVOPMPPP
msandwich name and sandwich	OLOOYOOO
msandwich name and vegetable	PTPPMPPP
msandwich name colon bread	PMUPOPPP
msandwich name comma cured	OHZPOPPP
msandwich name madewith meat	PPQPPPPP
msandwich name on bread	OLYPNPPP
msandwich name stop cured	PMTPPPPP
msandwich name with bean	PHXPPPPP
msandwich name with bread	PHZPOPPP
msandwich name with cafe	PVKPPPPP
msandwich name with cheese	PHVPRPPP
msandwich name with cured	PF[PPPPP
msandwich name with dish	PHXPPPPP
msandwich name with fish	PJWPOPPP
msandwich name with meat	PG[POPPP
msandwich name with nut	PKVPPPPP
msandwich name with potato	PVJPPPPP
msandwich name with sauce	OJYPOPPP
msandwich name with snack	PTMPPPPP
msandwich name with soup	PULPPPPP
msandwich name with vegetable	QJVPPPPP
msandwich part  bread	ONOMWPPP
msandwich part  cafe	STLMPPPP
msandwich part  cheese	OLXRLPPP
msandwich part  cured	OLNRVPPP
msandwich part  meat	QNKPVPPP
msandwich part  nut	PPNPRPPP
msandwich part  potato	NMPTRPPP
msandwich part  sauce	OKUSNPPP
msandwich part  spice	PNWPKPPP
msandwich part  vegetable	NLTPSPPP
msandwich part and bread	PMSPPPPP
msandwich part and drink	PWIPPPPP
msandwich part and milk	PXJPOPPP
msandwich part and sauce	OG\\PPPPP
msandwich part comma cheese	PJXPNPPP
msandwich part comma cured	PKUPPPPP
msandwich part comma sauce	PLVPOPPP
msandwich part comma vegetable	PIWPPPPP
msandwich part in bread	PG[POPPP
msandwich part on bread	OG]PNPPP
msandwich part with sauce	PMTPPPPP
msauce name  bread	PPLPUPPP
msauce name  cheese	PUOPLPPP
msauce name  drink	MVRPKPPP
msauce name  fish	OPLPUPPP
msauce name  fruit	MXMPNPPP
msauce name  grain	OOLPVPPP
msauce name  meat	PSMPPPPP
msauce name  sandwich	PMOPUPPP
msauce name  sauce	PPNOSPPP
msauce name  spice	PXMPKPPP
msauce name  sweet	PLLPXPPP
msauce name  vegetable	NWNPNPPP
msauce name and sauce	PIOPYPPP
msauce name and snack	PUOPLPPP
msauce name and vegetable	OONPTPPP
msauce name comma drink	OVLPNPPP
msauce name comma sauce	PJOPXPPP
mshake name  fruit	ONUPNPPP
mshake name  sweet	PMZPIPPP
mshake name colon shake	PPKPUPPP
mshake name line fruit	PKUPPPPP
mshake name madewith fruit	POTPNPPP
mshake name with drink	PIXPPPPP
mshake name with fruit	PHYPOPPP
mshake name with milk	PHXPPPPP
mshake name with nut	PHXPPPPP
mshake name with powder	PHYPPPPP
mshake name with sauce	PJWPOPPP
mshake name with sugar	PJVPPPPP
mshake name with sweet	PKUPPPPP
mshake name with yogurt	PNRPPPPP
mshake part  drink	TOOPNPPP
mshake part  fruit	PKUPPPPP
mshake part  milk	PLSPQPPP
mshake part  powder	PNKPXPPP
mshake part  sweet	PPJPVPPP
mshake part and drink	RHVPPPPP
mshake part and milk	PHYPOPPP
mshake part and yogurt	PLUPPPPP
mshake part comma drink	PMTPPPPP
mshake part comma fruit	PJVPPPPP
mshake part comma milk	PLUPPPPP
mshake part comma nut	PKUPPPPP
mshake part line milk	PLTPPPPP
msnack name  cafe	PVPPJPPP
msnack name  cheese	QSNPOPPP
msnack name  drink	OZMPJPPP
msnack name  fruit	PXLPMPPP
msnack name  meat	PKWPNPPP
msnack name  nut	SQRMMPPP
msnack name  snack	NIVOVOOO
msnack name  soup	PKWPNPPP
msnack name  sugar	PKLPYPPP
msnack name  yogurt	PWOPKPPP
msnack name and cheese	RSPPLPPP
msnack name and sauce	OVPPKPPP
msnack name comma meat	PUMPOPPP
msnack name stop sweet	PSOPNPPP
msnack name with cheese	N[IPNPPP
msnack name with cured	PTMPPPPP
msnack name with fish	PUMPOPPP
msnack name with nut	PULPPPPP
msnack name with sauce	O[IPNPPP
msoup name  bean	NURPLPPP
msoup name  bread	PWOPJPPP
msoup name  cafe	PVPPJPPP
msoup name  dish	PRRQKPPP
msoup name  drink	UOOPNPPP
msoup name  egg	PZMPIPPP
msoup name  grain	PSRQHOTO
msoup name  meat	OLYPLPPP
msoup name  nut	NPNUPPPP
msoup name  snack	KTOSNPPP
msoup name  soup	RISRROOO
msoup name  sweet	USMPKPPP
msoup name  vegetable	NTTPJPPP
msoup name and bread	OWPPKPPP
msoup name and dish	PWOPJPPP
msoup name and grain	PVOPKPPP
msoup name colon soup	PKWPNPPP
msoup name comma grain	OKXPOPPP
msoup name comma soup	RIWPNPPP
msoup name stop grain	PKVPOPPP
msoup name with bean	PJXPNPPP
msoup name with bread	OZIPOPPP
msoup name with dish	ROPPOPPP
msoup name with fruit	XKNPPPPP
msoup name with other	PJVPPPPP
msoup name with snack	PMSPPPPP
msoup name with spice	OLVPOPPP
msoup name with sweet	PKUPPPPP
msoup part  egg	OKZQLPPP
msoup part  fat	PQTPLPPP
msoup part  meat	PNPPRPPP
msoup part  soup	SMLNWPPP
msoup part  vegetable	OOUPNPPP
msoup part and grain	PWJPPPPP
msoup part and meat	OJXPPPPP
msoup part comma bread	PVJPPPPP
msoup part in soup	UMPPNPPP
mspice name  cafe	PHOPYPPP
mspice name  cereal	PLOPTPPP
mspice name  drink	PMOPUPPP
mspice name  fat	PTOPLPPP
mspice name  grain	PLPPTPPP
mspice name  meat	PMLPWPPP
mspice name  sauce	PKPPUPPP
msugar name  bread	PKOPVPPP
msugar name  cafe	PIPPWPPP
msugar name  fat	PJOPWPPP
msugar name  sauce	PJNPWPPP
msugar name  sweet	SQNPOPPP
msugar name and sugar	PIPPWPPP
msugar name and sweet	OWOPKPPP
msugar name on bread	NOMPVPPP
msweet name  alcohol	UOONPPPP
msweet name  bean	NI[PPPPP
msweet name  cafe	LQPPSPPP
msweet name  cured	TRPLOPPP
msweet name  egg	RLUPMPPP
msweet name  fruit	NLWPOPPP
msweet name  milk	URLOOPPP
msweet name  nut	QH\\PKPPP
msweet name  potato	QIRPTPPP
msweet name  powder	QOOPRPPP
msweet name  sauce	QKOPVPPP
msweet name  sugar	RKTQOPPP
msweet name  sweet	NGWPWOOO
msweet name  vegetable	VKTOMPPP
msweet name and cafe	N]NPHPPP
msweet name and sweet	NVNOROOO
msweet name and vegetable	PTPPMPPP
msweet name colon sugar	PUKPPPPP
msweet name colon sweet	OMSPQPPP
msweet name comma cereal	POKPVPPP
msweet name comma dish	PQPPOPPP
msweet name comma fish	OVLPOPPP
msweet name comma fruit	PPRPOPPP
msweet name comma meat	PUMPOPPP
msweet name comma nut	PNPPRPPP
msweet name comma sauce	PWNPKPPP
msweet name comma soup	PWLPMPPP
msweet name comma sugar	SMOPRPPP
msweet name comma sweet	NLUOSPOO
msweet name in cured	PSNPPPPP
msweet name in fruit	RLRPPPPP
msweet name in sweet	MLUPTPOO
msweet name line sweet	PSNPPPPP
msweet name madewith bread	PNSPOPPP
msweet name madewith drink	PNSPOPPP
msweet name madewith nut	PMTPOPPP
msweet name madewith sauce	POUPMPPP
msweet name stop dish	PTNPNPPP
msweet name stop meat	PULPOPPP
msweet name stop sweet	MVOPOPPP
msweet name with cafe	OVNPNPPP
msweet name with cured	PLUPPPPP
msweet name with egg	PMSPPPPP
msweet name with fat	NXMPNPPP
msweet name with fruit	NUNPOPPP
msweet name with milk	PUIPSPPP
msweet name with potato	PMSPPPPP
msweet name with sauce	OXMPLPPP
msweet part  cafe	PUIPSPPP
msweet part  cereal	OMVPOPPP
msweet part  cured	PPJPVPPP
msweet part  egg	PLVPNPPP
msweet part  milk	PLUPOPPP
msweet part  spice	PPMPTPPP
msweet part  sweet	NMTNTPPP
msweet part and egg	PIXPPPPP
msweet part and fruit	PLSPRPPP
msweet part and milk	PLVPOPPP
msweet part and sugar	OLVPOPPP
msweet part comma cafe	PKUPPPPP
msweet part comma milk	PLTPPPPP
msweet part comma sugar	PLUPPPPP
msweet part in sugar	NMWPNPPP
msweet part in sweet	OOVPMPPP
msweet part with fat	NWNPOPPP
msweet part with sugar	OTNPPPPP
mundefined name  alcohol	RFMP\\PPP
mundefined name  bean	OHNP[PPP
mundefined name  bread	OMNQWPPP
mundefined name  cafe	L@PPePOP
mundefined name  cereal	OGMP^PPP
mundefined name  cheese	PFQP[PPP
mundefined name  cured	PIRPVPPP
mundefined name  dish	NCPOaPOP
mundefined name  drink	NIQPXPPP
mundefined name  egg	OFNP^PPP
mundefined name  fat	ONOOVPPP
mundefined name  fish	RIKPZPPP
mundefined name  fruit	NERP\\PPP
mundefined name  grain	PIROXPOO
mundefined name  meat	PJPPYPPP
mundefined name  milk	OHOP[PPP
mundefined name  nut	NDLQaPOP
mundefined name  potato	OIOP[PPP
mundefined name  powder	OMOPWPOP
mundefined name  sandwich	OLROUPOP
mundefined name  sauce	PILO\\PPP
mundefined name  shake	PKOPVPPP
mundefined name  snack	MGQP[PPP
mundefined name  soup	OHQRWPPP
mundefined name  spice	OISPWPPP
mundefined name  sugar	OERO[PPP
mundefined name  sweet	PCMPbPOP
mundefined name  vegetable	OCQO\`OOO
mundefined name  yogurt	PJOPXPPP
mundefined name and fruit	OWOPKPPP
mundefined name and potato	PUPPKPPP
mundefined name and vegetable	PLPPUPPP
mundefined name comma dish	PWMPMPPP
mundefined name comma meat	POVPKPPP
mundefined name comma sweet	OWMPMPPP
mundefined name in meat	OOMPUPPP
mundefined name with cured	PJVPPPPP
mundefined name with dish	PKVPOPPP
mundefined name with drink	PKXPMPPP
mundefined part  dish	POWPJPPP
mundefined part  sauce	OMVOOPPP
mundefined part  soup	POJOXPPP
mundefined part and vegetable	OKWPOPPP
mundefined part comma cured	PKUPPPPP
mundefined part with sauce	PULPPPPP
mundefined part with sugar	PLUPPPPP
mundefined undefined  bean	PTOPOOPP
mundefined undefined  bread	RUNONNPP
mundefined undefined  cured	RSNOOOPP
mundefined undefined  dish	RXNONMOO
mundefined undefined  egg	MYNPOOPP
mundefined undefined  fruit	PUOOOOOO
mundefined undefined  grain	NUNNNROO
mundefined undefined  meat	PWMOONPP
mundefined undefined  milk	QTNPONPP
mundefined undefined  sandwich	PXOONNOO
mundefined undefined  shake	LYOOONPP
mundefined undefined  snack	NVOPOOPP
mundefined undefined  soup	OWOOONPP
mundefined undefined  spice	VKOPPPPP
mundefined undefined  sugar	ULPPPPPP
mundefined undefined  sweet	QUOONNOO
mundefined undefined  yogurt	IZOPPOPP
mundefined undefined colon egg	NTNPPPPP
mundefined undefined colon fruit	OROPPPPP
mundefined undefined colon meat	PWJPOPPP
mundefined undefined colon vegetable	MUOPPPPP
mundefined undefined comma cereal	MVOPOPPP
mundefined undefined comma dish	PUNPOOPP
mundefined undefined comma drink	LWOPPPPP
mundefined undefined comma fish	NUNPPPPP
mundefined undefined comma fruit	NTOPPPPP
mundefined undefined comma sandwich	LWOPOOPP
mundefined undefined comma sweet	OSOPPPPP
mundefined undefined in sweet	MWNPOPPP
mundefined undefined on dish	JWPPPPPP
mundefined undefined on drink	TNOPPPPP
mundefined undefined on sweet	VNNPOPPP
mundefined undefined stop dish	NVOPOOPP
mundefined undefined stop sandwich	OVNOOOPP
mundefined undefined stop sauce	UKPPPPPP
mundefined undefined with bread	OUNPOPPP
mundefined undefined with soup	MWNPPOPP
mundefined undefined with spice	UKPPPPPP
mvegetable name  alcohol	PXMPKPPP
mvegetable name  bean	PUKPPPPP
mvegetable name  bread	PRIQTPPP
mvegetable name  cafe	PYOPHPPP
mvegetable name  cheese	OONPUPPP
mvegetable name  cured	OUMPPPPP
mvegetable name  dish	RLNPUPPP
mvegetable name  egg	PTKPRPPP
mvegetable name  fat	PVNQLPPP
mvegetable name  fruit	PVLPNPPP
mvegetable name  grain	PXKPNPOP
mvegetable name  meat	MRJPWPPP
mvegetable name  nut	PYMPJPPP
mvegetable name  potato	TLNLVPPP
mvegetable name  sandwich	OJMP[PPP
mvegetable name  sauce	NZMPKPPP
mvegetable name  snack	TPNQNPPP
mvegetable name  soup	OOMPVPPP
mvegetable name  spice	P[NPGPPP
mvegetable name  sweet	PWKPOPPP
mvegetable name  vegetable	NONPVPOP
mvegetable name  yogurt	PXNPJPPP
mvegetable name and bean	PMOPUPPP
mvegetable name and bread	PWMPMPPP
mvegetable name and cheese	PKMPYPPP
mvegetable name and egg	PQLPSPPP
mvegetable name and meat	PVNPLPPP
mvegetable name and sauce	OVMPPPPP
mvegetable name and soup	PJPPVPPP
mvegetable name and vegetable	NTMOTOOO
mvegetable name comma bean	PYLPLPPP
mvegetable name comma cheese	PWIPPPPP
mvegetable name comma grain	PLNPVPPP
mvegetable name comma meat	RQOPNPPP
mvegetable name comma sauce	OQKPUPPP
mvegetable name comma sweet	PUOPMPPP
mvegetable name in sauce	QPLPTPPP
mvegetable name on bread	OLLPZPPP
mvegetable name stop sauce	PJPPWPPP
mvegetable name with bean	PVKPOPPP
mvegetable name with cured	PQMPSPPP
mvegetable name with egg	PLTPPPPP
mvegetable name with fruit	PQLPSPPP
mvegetable name with sauce	OXIPPPPP
mvegetable part  fat	PLSQPPPP
mvegetable part  meat	PPLPUPPP
mvegetable part  sauce	PKSPRPPP
mvegetable part  spice	ONVPNPPP
mvegetable part  vegetable	OMTPPPPP
mvegetable part and sauce	PLWPOPPP
mvegetable part comma meat	PMSPPPPP
mvegetable part comma vegetable	POTPNPPP
myogurt name  cafe	PVOPKPPP
myogurt name  cereal	MUNSMPPP
myogurt name  nut	PWMPMPPP
myogurt name  sauce	RIOPVPPP
myogurt name  yogurt	OGUOXPPP
myogurt name and fruit	NSPPOPPP
myogurt part  cereal	PNUPMPPP
myogurt part  fruit	PONPSPPP
myogurt part  sweet	PPHPXPPP
myogurt part and yogurt	PKUPPPPP
nalcohol name 	NLYPNPPP
nalcohol name and	MNNO[OOO
nalcohol name comma	PNTPNPPP
nalcohol name with	SHUPOPPP
nalcohol part and	PLXPMPPP
nalcohol part comma	OLVPPPPP
nalcohol part with	PKVPPPPP
nbread name 	NKROWPOP
nbread name comma	PLRPSPPP
nbread name with	POSPOPPP
ncafe name 	NEWRWOOO
ncafe name comma	OKVPQPPP
ncafe name madewith	PJZPMPPP
ncafe name with	OBbPOOPP
ncafe part 	MLTOTPPP
ncafe part and	PKUPQPPP
ncereal name 	OLUOTOOP
ncereal name madewith	RLVPNPPP
ncereal name with	PG]PLPPP
ncereal part 	PKPPUPPP
ncereal part and	PKUPPPPP
ncereal part comma	PHYPPPPP
ncereal part line	PJVPPPPP
ndish name 	LBbRTNNO
ndish name and	NTNPSOOO
ndish name colon	NCcONOOO
ndish name comma	O@bPPPPP
ndish name in	MHUOXOOO
ndish name madewith	PE\\POPPP
ndish name on	NNTPRPPP
ndish name stop	OKXPOPPP
ndish name with	NDcOPNOO
ndish part 	ND[PVOOO
ndish part and	O?dPOPPP
ndish part colon	PKVPPPPP
ndish part comma	O9lONPOO
ndish part in	QE\\OPPPO
ndish part line	PF[PPPPP
ndish part on	OHZPPPPP
ndish part stop	PWJPOPPP
ndish part with	NG]PNPPP
ndrink name 	KJ\\OROOP
ndrink name and	PIPPXPPP
ndrink name madewith	OLVPOPPP
ndrink name with	PE[PPPPP
ndrink part 	QOJNXPPP
ndrink part and	ONUPOPPP
ndrink part comma	PMSPPPPP
negg name 	MJYOROOP
negg name comma	NLSPSPPP
negg name madewith	PMTPOPPP
negg name with	PMVPNPPP
negg part and	PKXPMPPP
negg part comma	PHYPOPPP
negg part in	OMWPNPPP
nfish name with	OKUPPPPP
nfruit name 	SETOWOOO
nfruit name comma	PLUPOPPP
nfruit part 	PNVPLPPP
ngrain name 	PJUOTPPP
nmeat name 	PMQQSOOO
nmeat name comma	NNOPUPPP
nmeat name in	MNUPPPPP
nmeat name with	OMQPTOPP
nnut name 	OJMP[PPP
npotato name 	OONOVRMO
npotato name comma	PLUPNQPP
npotato name madewith	PMVPNPPP
nsandwich name 	NF]RPOPO
nsandwich name and	OLOOXOOO
nsandwich name colon	RKVPNPPP
nsandwich name comma	RD]PNPOP
nsandwich name madewith	PHYPOPPP
nsandwich name on	NJYPQPOP
nsandwich name stop	OLUPPPPP
nsandwich name with	P@ePMPPP
nsandwich part 	OKROWPPP
nsandwich part and	OHZOPPPP
nsandwich part comma	OIZPOPPP
nsandwich part in	PG]PMPPP
nsandwich part line	PKUPPPPP
nsandwich part on	OE\`PNPPP
nsandwich part with	PIYPOPPP
nsauce name and	PKPPVPPP
nsauce name comma	PLPPUPPP
nshake name 	OMROTPOP
nshake name line	PKUPPPPP
nshake name madewith	PMVPMPPP
nshake name with	PHZPOPPP
nshake part and	PMUPPPPP
nshake part comma	PKUPPPPP
nsnack name 	OJSOWOOO
nsoup name 	OJ\\SJOOO
nsoup name colon	PJXPOPPP
nsoup name comma	RMVPLPPP
nsoup name in	OMTPQPPP
nsoup name stop	PJWPOPPP
nsoup name with	OD_POPPP
nsoup part 	PKQOUPPP
nsoup part and	ONUPOPPP
nsoup part comma	OLVPOPPP
nsoup part in	RKUPNPPP
nsoup part line	PQPPPPPP
nsweet name 	NHVOZNOO
nsweet name and	LUOOSOOO
nsweet name colon	PJWPOPPP
nsweet name comma	ND[PTPPP
nsweet name in	OLQPUPPP
nsweet name madewith	PKYPMPPP
nsweet name with	NMXOQOOO
nsweet part 	QJQOWPPP
nsweet part and	PLVPOPPP
nsweet part comma	OIYPPPPP
nsweet part in	MPXPMPPP
nvegetable name 	LH^OQPOP
nvegetable name and	PJOPWPPP
nvegetable name comma	OKSPSPPP
nvegetable name with	PMUPOPPP
nvegetable part 	OKSPTPPP
nvegetable part and	PQQPPPPP
nvegetable part comma	PJXPOPPP
nyogurt name 	OLTOUONP
nyogurt name with	PKTPQPPP
nyogurt part 	QMRPPPPP`;
