// Written by core/scripts/meals/train.js.
export const VOTES = `A#0,0005	ZNOOMOOO
A#0.000.5	NMOOL]OO
A#0.002	YMNONOOO
A#0.003	ZMOONNOO
A#0.004	XMPPMOOP
A#0.02	TLOONTQO
A#0.03	YMOPOOOP
A#0.04	XLOPONPP
A#0/001/2	QMOPOUPO
A#0/001/4	MNOPRRTO
A#0/002	UPPPNNPP
A#0000	VQOOMOOO
A#01	RLNNOURO
A#01size	MMOONWTO
A#02	SMNNOTRO
A#02size	MLOONVUO
A#03	TNNNOSQO
A#03size	PMOOOVQO
A#04	UNPNPPQN
A#05	UNONQOPP
A#exactg	NMNNNTVQ
A#exactkg	UOPPPMPO
A#exactmg	XPPPPJOP
A#exactml	MOOONVRO
A#exactoz	LNOONVVN
A#unitbasket	UPPPPMLS
A#unitclove	PTPPPLPP
A#unitfinger	NTRPRKOP
A#unitglass	POPPOSPP
A#unithandful	OPPPPNVN
A#unitladle	PPPPPMVN
A#unitplate	MOPPPORU
A#unitpot	TTPPPJNQ
A#unitpump	PSTPPMMP
A#unitscoop	OPOPPVON
A#unitshot	ORWPPOIO
A#unitsquare	OOPPPQVL
A#unittablespoon	NNOOPUSN
A#unitteaspoon	NNOOOUQO
A#w0half	QONNPSSO
A#w0quarter	TOOPOORN
A#w0shared	LONONUH^
A#w0sizehalf	PMOONSSO
A#w0split	LNRPNRJZ
A#w0three	QROPPMTN
A#w0two	NOPPPQTO
A#w1	UMNNOSRO
A#w1size	MMNONXTO
A#w2a	OMOOOWPO
A#w2few	OOPPOTOP
A#w2size	MNOOOVSO
A#w3	PNNNPURN
A#x1	OMOPNSVP
A#x2	MOOOMOWR
A#x3	OOOPMPVP
A1%	MQLPWPPP
A196	PKNSSPPP
A2%	NQNPUPPP
A20%	UMOPOPPP
A3%	UNPPMPPP
A30%	RMUPLPPP
A4.5%	UPMPOPPP
A5	VKOPPPPP
Aa	TLNNOVPN
Aaam	SJOPUPPP
Aabacus	LSPPRPPP
Aabalone	PIQPWPPP
Aabout	VONPMPPP
Aabsolute	SPPPMPPP
Aacross	TPPPLPPP
Aactual	UKPPPPPP
Aaexactoz	MNPOOXOO
Aafter	UUMPKPPP
Aafternoon	WGOPSPPP
Aagain	TPPPMPPP
Aaged	KUNPSPPP
Aaioli	PVLPOPPP
Aair	IYQPNPPP
Aaka	YNNPJPPP
Aalso	TPNPNPPP
Aambra	OPTPMPPP
Aamerican	SKTPPPPP
Aamericano	MVOPOPPP
Aamul	IYOPOPPP
Aamy	VMOPOPPP
Aanchovy	NQOSOPPP
Aanimal	JSRPQPPP
Aanko	ONVPMPPP
Aanna	VPOPLPPP
Aany	NPNNVPPP
Aappa	UMNPPPPP
Aapple	SPNOROOO
Aapplesauce	PWLPNPPP
Aaround	WPOPKPPP
Aartichoke	MRTPNPPP
Aas	VOOPMPPP
Aasian	LTOPQPPP
Aasize	QLOONWRO
Aasparagus	NXNPLPPP
Aat	YOROIOOO
Aate	\\LMPLPPP
Aaunitbed	TPPPRJPP
Aaunitbit	XOOPPNMO
Aaunitbite	JOPPPVQP
Aaunitcup	NOOOOSQQ
Aaunitfootlong	NWPPPKPP
Aaunithandful	MOOOORUO
Aaunitpacket	OPPPPUNP
Aaunitpinch	UPPPPLPP
Aaunitside	XPPPPJOO
Aaunitstick	WPPPPMNO
Aaunittablespoon	NOPPPUOO
Aaunitteaspoon	LPOPPWOP
Aaussy	VPLPNPPP
Aayran	PWLPMPPP
Ab	XKNPPPPP
Ababybel	OVNPMPPP
Aback	WMQONOOO
Abag	PNOPMURO
Abagel	OQLOVPPP
Abagged	LWOPOPPP
Abake	PMNNWPPP
Abakery	VNKPRPPP
Aball	QOOPTPNP
Abamboo	PRQPOPPP
Abangkit	MOOPUPPP
Abar	SSOOWKJO
Abara	OLVPOPPP
Abarista	HPXPOPPP
Abase	VPMPOPPP
Abased	MOOPUPPP
Abasically	UONPMPPP
Abatata	PNSPOPPP
Abatch	TOOPOPPP
Abath	UOMPOPPP
Abatter	XMLPOPPP
Abc	TPPPLPPP
Abean	SMNOSOPP
Abed	XOOPONNO
Abeef	NLSOTPPP
Abeefy	LTPPPPPP
Abeen	IOTPTPPP
Abefore	XOOPKPPP
Abegedil	PUNPMPPP
Abenedict	UKNPRPPP
Abernaise	OVNQLPPP
Abesan	UHSPPPPP
Abeside	VOOPLPPP
Abetween	YPOPHPPP
Abeverage	NPOPTPPP
Abfast	VJPPPPPP
Abhaat	PTQPKPPP
Abhutta	LTNPRPPP
Abig	TMOOQKTP
Abiscoff	LURPMPPP
Abiscotti	LVOPOPPP
Abison	MSPPPPPP
Abit	UNNQQPMO
Abitter	RJUPPPPP
Ablack	KURPPOOO
Ablackcurrant	PLPPUPPP
Ablanched	NSQPNPPP
Ablanket	RKMPWPPP
Ablood	RJTOQPPP
Abluberry	OXLPNPPP
Ablue	LOTSNPPP
Ablueberry	QSRPLPPP
Aboat	WMOPNPPP
Aboba	PPLRSPPP
Abodega	KUPPPPPP
Aboil	MPOPTPPP
Aboiled	OUROKPPP
Abone	DUUSQPPP
Aboondi	OWLPOPPP
Abottled	NSKPTPPP
Abourke	LTPPPPPP
Abowl	OMMOTRRP
Abox	TPOPSPLO
Abrain	VKPPPPPP
Abrand	JSPPSPPP
Abreadstick	OWNPLPPP
Abreakfast	ORNOTOOO
Abreast	MMUPRPPP
Abrewed	WNMPNPPP
Abrick	TOOPOPPP
Abrickfield	UPOPLPPP
Abright	VMOPOPPP
Abrioch	NNQPSPPP
Abrisket	PNVPLPPP
Abroken	KSVPMPPP
Abroth	NLPRTPPP
Abrunch	VLPPNPPP
Abuckwheat	NPTPOPPP
Abuffalo	LPUPOPPP
Abuilt	UPOPMPPP
Abulgogi	NRUPKPPP
Abun	NKSSQPPP
Aburgerking	MPOPVPPP
Aburnt	TPNPOPPP
Aburrito	SJOPTPPP
Abuttercream	PONPTPPP
Abuttered	LZMPNPPP
Abuttermilk	KXRPLPPP
Abutternut	PKSPRPPP
Abuttery	VKPPPPPP
Acab	XKNPOPPP
Acacik	NVOPMPPP
Acaffeine	VMPOOPPP
Acake	QQJOUPPP
Acalcium	QOJPWPPP
Acame	TPOPNPPP
Acamel	JVPPPPPP
Acandy	ULOPQPPP
Acanned	LSPPRPPP
Acappuccino	MSSPNPPP
Acaramel	OMTPPPPP
Acaramelised	TKPPQPPP
Acashew	NOWPMPPP
Acasserole	LLPPXPPP
Acelestial	LTPPPPPP
Achaa	MVLPPPPP
Acharred	SLRPPPPP
Acharsiu	OSSPJPPP
Achawal	NSNPQPPP
Achawanmushi	PWKPNPPP
Achee	PPIPXPPP
Achef	TONPOPPP
Acheong	NOMPVPPP
Acherry	TMNOROPP
Acheshire	SMPPPPPP
Achestnut	KTRPOPPP
Achewy	TJSPPPPP
Achikuwa	PTOPMPPP
Achilled	VKRPNPPP
Achip	QPMPSOOO
Achipotle	OLWOROOO
Achippy	LTPPPPPP
Achocolate	NMUPQPPP
Achoi	NUNPOPPP
Achojang	JRUPPPPP
Achop	RKNPUPPP
Achow	MQNPUPPP
Achrysanthemum	PTOPMPPP
Achundo	LWNPOPPP
Achunk	TPOPRNMP
Achunky	SLTPMPPP
Acilantro	LMOTTPPP
Acitron	NNVPNPPP
Aclassic	TKOPRPPP
Acleaned	NOUPNPPP
Aclementine	UQLPNPPP
Aclotted	PVOPLPPP
Acloud	VKPPPPPP
Aclove	MPXPMOOP
Aclub	JRQPSPPP
Acoated	TOIPUPPP
Acoating	MPMPWPPP
Acob	SKNPTPPP
Acobra	LUPPPPPP
Acoco	WNKPQPPP
Acocoa	RJTPOPPP
Acola	NMVPOPPP
Acold	TOPPOPPP
Acoleslaw	OVNPMPPP
Acombo	FSOPXPPP
Acomfort	VOMPNPPP
Acompose	LTPPPPPP
Acon	VPNPLPPP
Acongee	PMOPTPPP
Aconsomme	NWNPNPPP
Acook	KSNPTPPP
Acooking	MNPPVPPP
Acooky	TPLNSPPP
Acool	YLNPNPPP
Acoolpi	MTPPPPPP
Acored	JOXPPPPP
Acornbread	PVPPJPPP
Acorned	PNUPNPPP
Acorner	WPOPNMOP
Acostco	SOPPPPPP
Acourgetti	PVMPMPPP
Acouscous	MXOPMPPP
Acox	LRSPPPPP
Acrabby	UKPPPPPP
Acracked	YNOPKPPP
Acrackling	XMMPOPPP
Acrayfish	MSSPMPPP
Acrazy	MRUPMPPP
Acream	QNQPROOO
Acreaming	LPUPPPPP
Acreamy	TKPPQPPP
Acreme	NMQPUPPP
Acrepe	KQSORPPP
Acrinkle	NUNPOPPP
Acrispy	NKRQTPPP
Acrumb	NOQNUPPP
Acrumble	SNMOTPPP
Acrumbled	TNTPLPPP
Acrunch	PNNPVPPP
Acrunchy	TROPMOPP
Acrushed	NSSPMPPP
Acrust	MOOTSPOP
Actr	MTPPPPPP
Acu	LTPPPPPP
Acubed	OPVPKPPP
Acup	MQNOUQOP
Acurrant	ONUPOPPP
Acurry	PMQPSPPP
Acurtido	KXOPPPPP
Acut	JRTPRPPP
Acutting	VMOPOPPP
Ad	WKOPOPPP
Adabba	XIPPPPPP
Adai	WONPLPPP
Adairy	ONMPVPPP
Adal	QVNPMOPP
Adanmuji	NVOONPPP
Adarjeeling	MVOPNPPP
Adashi	LOVPPPPP
Adate	VLOOQPPP
Adauphinoise	PUNPMPPP
Adecadent	UKPPPPPP
Adecaf	MQQOUOOO
Adeep	UIPPRPPP
Adefrosted	LOUPPPPP
Ademi	OKSPSPPP
Adense	VKOPPPPP
Adeseeded	NOVPNPPP
Adiced	LQWPLPPP
Adidnt	\\KNPLPPP
Adiluted	TPQPKPPP
Adip	VIMPTPPP
Adirty	MTOPQPPP
Adog	LOPPVPPP
Adone	SPOPNPPP
Adonne	UMOPOPPP
Adosa	LTLPTPPP
Adragon	MVPPMPPP
Adrained	LOYPMPPP
Adrank	UMPPOPPP
Adrawn	KVPPPPPP
Adressed	YOKPNPPP
Adried	KRVOOOOO
Adrink	KLPPYPPP
Adripping	UOPPMPPP
Adrop	PPPPUONP
Adrumstick	OKSPSPPP
Adry	MRUOMPPP
Adulce	ONTPOPPP
Adumpling	NOLRTPPP
Aduring	TPOPMPPP
Aeach	XNNPNPPP
Aedamame	NZKPOPPP
Aedition	JPPPVPPP
Aeel	KPWPOPPP
Aegg	QLUOSOOO
Aeggnog	JWPPPPPP
Aeggplant	OMUOPPPP
Aelevense	VKPPPPPP
Aenchilada	SMMPSPPP
Aenergy	MMNNOQUT
Aenoki	PNSPOPPP
Aenrobed	XNOPKPPP
Aespresso	NNUPPPPP
Aevening	SOOPNPPP
Aeverything	HSTPRPPP
Aextra	]LKOPOOO
Aeye	VMPPOOPP
Aezme	NUOPNPPP
Af	ULPPPPPP
Afarm	KSPPRPPP
Afarmer	JSTPPPPP
Afastfood	ORJPUPPP
Afat	PLMRVOOO
Afeather	SMPPPPPP
Afeta	OTNPQPPP
Afigure	YOONQMNN
Afillet	MQSPTNMP
Afilling	WONPNPPP
Afilo	MMXPNPPP
Afinely	KQWPNPPP
Afinished	UOOPMPPP
Afirst	WLPPMPPP
Afish	UPMOPPPP
Afishbowl	UMNPPPPP
Afishcake	NOVPMPPP
Aflake	OONPSPPP
Aflaked	PVMPMPPP
Aflaky	UIRPPPPP
Aflapjack	KVOPPPPP
Aflavored	SNGPZPPP
Aflaxseed	PUQPKPPP
Aflour	OITPTPPP
Afluffy	XIPPPPPP
Afolded	VPNPMPPP
Afor	YMOPMPPP
Afortune	KWPPNPPP
Afragrant	ULPPPPPP
Afrank	TMNPQPPP
Afrappuccino	NMMPXPPP
Afree	WHOPSPPP
Afrijole	KPVPPPPP
Afrite	PWMPMPPP
Afrittata	MNOPVPPP
Afritter	NPLPVPPP
Afrm	VNMPNPPP
Afrom	SNQPOPPP
Afrothy	WJPPPPPP
Afrozen	NSPOROOO
Afruit	SOLNVPPP
Afruitcake	PLPPUPPP
Afry	PRNPRPPP
Afudgy	SMPPPPPP
Afukujinzuke	KVOPPPPP
Afurikake	OUQPLPPP
Agalangal	LVNPPPPP
Agalbi	TRKPPPPP
Agao	KPUPPPPP
Agaram	WMPPMPPP
Agarden	MUOPQPPP
Agarlicky	TLPPPPPP
Agate	VLPPNPPP
Agenmai	PUNPLPPP
Ageorgia	UOMPOPPP
Ageotjeori	PSMPPPPP
Aghee	OUQPKPPP
Agim	PVNPLPPP
Agingerbread	IWPPPPPP
Aginkgo	NNTPPPPP
Agirl	TKOPRPPP
Agizzard	MRUPLPPP
Aglenfiddich	KUPPPPPP
Aglutenfree	NRLPUPPP
Aglutinous	PKUPPPPP
Ago	RLOPTPPP
Agochujang	OOUPNPPP
Agoing	VOOPMPPP
Agoji	PQUPKPPP
Agolden	UMQQNPPP
Agomen	KURPNPPP
Agooey	TLPPPPPP
Agoreng	NNOPVPPP
Agot	VLOPOPPP
Agraham	RJRPRPPP
Agrande	MOOPMTUP
Agrated	NRTPMPPP
Agraze	LTPPPPPP
Agreek	MSTPNPPP
Agremolata	MUNPPPPP
Agrilled	LUSPMPPP
Agrissini	PUOPLPPP
Aguava	MNNPWPPP
Agujju	LTPPPPPP
Agula	NLTPSPPP
Ahad	ZMNPLPPP
Ahair	VMPPOPPP
Ahalf	TLOPRPPP
Ahalfsugar	JN[PMPPP
Ahalved	OOVPLPPP
Ahamburg	TNKPSPPP
Ahandful	MOOPKWSP
Ahangover	VPMPMPPP
Ahannah	TMOPPPPP
Aharmless	LTPPPPPP
Ahas	VONPNPPP
Ahashbrown	QUKOPPPP
Ahawthorn	PLTPPPPP
Ahazelnut	ORUPKPPP
Ahead	POOPWNNP
Aheaped	XPPPMPLP
Ahearty	QLSPPPPP
Aher	XKPPNPPP
Aherb	RIQPTPPP
Aherby	UKPPPPPP
Aherring	MYNPMPPP
Ahijiki	PVOPKPPP
Ahint	PWPPOKPP
Ahis	WJPPOPPP
Ahiyayakko	NVOPNPPP
Ahoesik	UKPPPPPP
Ahoisin	POUPLPPP
Ahole	NQKPWPPP
Ahollandaise	MOWOOPPP
Aholy	MNUPPPPP
Ahome	PVOPLPPP
Ahomemade	UOKPRPPP
Ahong	MUOPOPPP
Ahorseback	MPPPTPPP
Ahorseradish	MVPPMPPP
Ahotel	SMPPPPPP
Ahulled	OPUPLPPP
Ahummus	MVOPPPPP
Ai	XNOONOOO
Aice	RLOPTPPP
Aiced	LSPSOPOP
Aidli	MNTPPPPP
Aie	UNOPNPPP
Aim	VNPPMPPP
Ainc	TOOPNPPP
Aincl	WOOPLPPP
Aindian	VNMPPPPP
Aindividual	LPOPUPPP
Aingredient	VOLPOPPP
Ainnocent	LUSPMPPP
Ainside	TTNPKPPP
Ainstant	NTOOSOOO
Aintestine	MPVRKPPP
Ait	XONONPOP
Aitalian	MQNPUPPP
Aitem	POOPQTMP
Aits	XNNPMPPP
Ajacket	OLNPWPPP
Ajalapeno	NLRSQPPP
Ajalebi	OUOPLPPP
Ajan	TNNPPPPP
Ajangjorim	PVJPPPPP
Ajapchae	NTPPNPPP
Ajasmine	PVIPRPPP
Ajeonju	KQTPQPPP
Ajerseymike	XKOPOPPP
Ajess	TMOPPPPP
Ajo	XLNPOPPP
Ajuice	SLKQVPPP
Ajuicy	XIOPPPPP
Ajumbo	QSQPPKPP
Ajust	YNMPNPPP
Akaedama	PTLPPPPP
Akaki	OULPPPPP
Akala	POVPLPPP
Akale	SOSPLPPP
Akamaboko	NNUPNPPP
Akangkong	PVPPJPPP
Akanten	MNWPOPPP
Akaofu	KVPPPPPP
Akaraage	OWLPMPPP
Akat	WOLPNPPP
Akaya	ORTPKPPP
Akebab	TMNPQPPP
Akena	SMPPPPPP
Akenduri	VNOPNPPP
Akernel	MMSPTPPP
Akesar	QMWPKPPP
Aketupat	PWOPLPPP
Akey	OOTPNPPP
Akhichdi	PLOPUPPP
Akinako	NUPPMPPP
Aking	RPLPSPPP
Akingfish	MOUPOPPP
Akinpira	PVOPKPPP
Akm	TOOPNPPP
Akoala	LTPPPPPP
Akokum	MSTPMPPP
Akonbini	LUPPPPPP
Akorean	NXNPMPPP
Akraut	NLXPNPPP
Akuah	PVKPOPPP
Al	UNOPKPTO
Alabneh	PUMPOPPP
Alager	MPVPLPPP
Alamb	ONUPNPPP
Alap	RJUPPPPP
Alard	JRSRPPPP
Alarge	KSPPLPRS
Alatte	ORLPTPPP
Alavosh	OVNPNPPP
Alayer	ZOLPLPPP
Alayered	XPNPKPPP
Alayover	ULPPPPPP
Aleaf	QTRPONMO
Aleft	VOOPMPPP
Aleftover	]JKPOPPP
Alemuni	VLNPPPPP
Aless	LPXPMPPP
Alevel	SOVPPLMP
Alife	UNOPOPPP
Alil	TLPPPPPP
Aline	VNOPNPPP
Alingonberry	OWOPLPPP
Aliqueur	PQLPSPPP
Alittle	WNQOONNO
Aloaf	OPPPVOMP
Alol	TPPPMPPP
Alondi	LVPPOPPP
Alondon	LTPPPPPP
Along	JSUOPOOO
Alotus	PMVPMPPP
Alou	PPMPSPPP
Alouisa	KUPPPPPP
Alow	XJPPOPPP
Alowsalt	OQJPXPPP
Alowsugar	MPRPRPPP
Alox	QVNNMPPP
Alunch	WLNPQOPP
Alurpak	MVOOOPOO
Aluscious	ULPPPPPP
Alychee	PPUPKPPP
Am	YOOPKPPP
Amackerel	OQTPLPPP
Amade	SNRPNPPP
Amadeleine	VKOPPPPP
Amanner	KUPPPPPP
Amarch	MPPPTPPP
Amargarine	PMMPWPPP
Amargherita	NKTPSPPP
Amarigold	KUPPPPPP
Amarinade	ONMPWPPP
Amarinara	OULPPPPP
Amarinated	WOMPNPPP
Amarmalade	LWQPMPPP
Amarmite	OVOPLPPP
Amarshmallow	MSRRLPPP
Amartini	OMOPUPPP
Amasala	MPPPTPPP
Amash	OTOPPPPP
Amashed	RRQPLPPP
Amata	OTQPLPPP
Amatcha	OKXPNPPP
Amate	KPPPVPPP
Amattha	PULPOPPP
Amatzo	OOUPNPPP
Amayonnaise	OJQQUPPP
Ameal	PMOPVPPP
Ameat	NONOXOPP
Ameatball	RJPPUPPP
Amedium	NPSPLRSO
Amei	WONPMPPP
Amelting	WONPMPPP
Amerah	PPMPTPPP
Amexican	MULPSPPP
Amicrowave	KTQPQPPP
Amicrowaved	UNNPOPPP
Amike	OPTPMPPP
Amild	KOWPNPPP
Amilo	OVOPMPPP
Amince	TKQNRPPP
Aminced	LRVPNOPP
Aminestrone	LTQPOPPP
Amini	JWTOMNRO
Aminus	YONPKPPP
Aminute	JUPPRPPP
Amix	ONOPVPOP
Amixed	TNOOPOOP
Amocha	OQLPTPPP
Amomo	TLRPNPPP
Amon	TLPPPPPP
Amoong	OQUPLPPP
Amore	SLTPOPPP
Amoriawase	LOOPVPPP
Amorley	TLPPPPPP
Amr	VKPPPPPP
Amrs	VKOPPPPP
Amsw	MSPPPPPP
Amuffin	RNMPTPPP
Amugful	UKPPPPPP
Amulberry	TNNPPPPP
Amultigrain	LQUOQOOO
Amum	VLPPOPPP
Amunchy	TMPPPPPP
Amuscat	LRUPMPPP
Amutton	RIVPNPPP
Amy	WMQONOOO
Amyoga	MTPPOPPP
Anaan	PRLPRPPP
Anana	IUSPNPPP
Anapa	PKVPOPPP
Anashta	ULPPPPPP
Anasi	MWNPNPPP
Anatto	MUOPOPPP
Anavel	OMUPOPPP
Anduja	PLQPSPPP
Anear	VOOPLPPP
Aneat	PPTPMPPP
Aneck	LONPWPPP
Anectarine	OWMPNPPP
Aneep	OVMPMPPP
Anegi	LQUPNPPP
Anest	ZJNPNPPP
Anewton	VNMPOPPP
Anibble	VNPPOMPO
Anip	UKPPPPPP
Ano	UPONSONO
Anon	POMPUPPP
Anondairy	NOJPYPPP
Anonfat	KXQOQNOO
Anoryangjin	VPKPOPPP
Anos	VLOPPPPP
Anothing	YOMPMPPP
Anougat	PPUPKPPP
Ant	UOMPOPPP
Anut	SIOOWPPP
Anutella	MVOPOPPP
Anutty	WKOPPOPP
Aoat	NOTOROOO
Aoatcake	NVLPPPPP
Aoatmeal	PPMOVPPP
Aoaxaca	OMUPPPPP
Aoff	UOPPMPPP
Aoffice	XKOPNPPP
Aoil	PKPQUPOP
Aomad	TLPPPPPP
Aorchard	VLNPOPPP
Aorder	YPOPNLNQ
Aoriginal	LOQPTPPP
Aoroshi	OPMPUPPP
Aotah	OUNPOPPP
Aother	LQNPVPPP
Aout	WMNPMPPP
Aoutside	VPNPMPPP
Aover	SPTPKPOP
Ap	VLOPPPPP
Apan	GUQPSPPP
Apandan	ONVPNPPP
Apanko	NNXPMPPP
Apapad	OUPPKPPP
Apapadum	PNTPNPPP
Apapaya	MVPPMPPP
Apari	UONPPPPP
Aparmesan	NWMOOPPP
Aparsley	MSTPMPPP
Apartially	NPPPSPPP
Apasta	QKQOTPPP
Apaste	NOMPWPPP
Apastel	ULPPPPPP
Apastry	OMPOVPPP
Apatty	TNKPTPPP
Apayday	XKNPOPPP
Apecan	OUOPMPPP
Apeel	FPVQSPPP
Apeeled	NNYPLPPP
Apeking	TLPPPPPP
Apepper	VKOPQPPP
Apeppermint	OUOPOPPP
Aperfectly	UMPPOPPP
Aperilla	NRTPLPPP
Aperinaise	MTQPNPPP
Apetit	OVOPKPPP
Aphulka	MVNOPPPP
Apickled	LQUPPPPP
Apie	SLLOUPPP
Apig	KTTQMPPP
Apillowy	WKPPOPPP
Apiped	TPPPMPPP
Apistachio	OQUPLPPP
Apizza	WJNORPPP
Aplain	NVRPLOPP
Aplant	OOMPWPPP
Aplate	PPOPUONQ
Aplatter	TLNPRPPP
Aplaymade	MSPPPPPP
Apms	VLPPOPPP
Apod	LKSPUPPP
Apodded	NNTPPPPP
Apoint	VKPPOPPP
Apok	PNKPWPPP
Apolenta	NXMPNPPP
Apomegranate	OTOPNPPP
Apomfret	NRTPMPPP
Apool	VLPPOPPP
Apop	RLNPTPPP
Apopchip	PTLPPPPP
Apopcorn	IXPPOPPP
Apopper	NUOPMPPP
Apork	OMROTOOO
Aport	TLPPPPPP
Aportion	LOPPPQTP
Apouch	OOPPVQKP
Apowder	MMPPWPOP
Apresident	MPPPSPPP
Aprof	TLPPPPPP
Apromite	PUOPMPPP
Aprosciutto	MSTPMPPP
Aprotein	RPLOUOOO
Aprovolone	OLUPPPPP
Apu	MVOPNPPP
Apuerto	OPNPUPPP
Apuff	NLSPTPPP
Apulled	TLPPPPPP
Apunch	LWOPNPPP
Apure	RSOPMPPP
Apuree	NNMPWPPP
Apureed	SMSPNPPP
Apurple	PRQPMPPP
Aquad	LPSPQPPP
Aquartered	OPUPLPPP
Aquartersugar	MPYPLPPP
Aquest	NSPPPPPP
Aquick	TLPPPPPP
Arabe	OPNPTPPP
Aradish	OOUPMPPP
Aragi	LQSPPPPP
Aragu	PLOPUPPP
Araita	NTLQQPPP
Aramekin	UKPPPPPP
Aramen	TJPPRPPP
Arare	MOWPNPPP
Arasam	PQSPLPPP
Arasher	WIPPPPPP
Aratatouille	KYNPOPPP
Arated	VLOPPPPP
Araw	LRWPMOPP
Aready	ITRPQPPP
Ared	MNTPSOOO
Areduced	TPPPMPPP
Areese	VMNPOPPP
Arefried	MUNPPPPP
Aregular	MSVPJMSP
Aremoved	LPPPUPPP
Arestaurant	VOJPRPPP
Arib	RKVONPPP
Aribbon	QMMPUPPP
Arigatoni	PLOPUPPP
Aring	PPPPUNNP
Arinsed	MPYPKPPP
Aripe	ULPPQPPP
Arisotto	LQNPUPPP
Arm	UONPNPPP
Aroasted	NSQOQOOO
Arokeby	MTPPPPPP
Aroll	VINPSPPP
Arolled	ZKNPOPPP
Aromaine	WKQPMPPP
Aroot	LRQPQPPP
Arose	QKWPNPPP
Aroux	LOUPPPPP
Ars	VKPPPPPP
Aruby	UNNPOPPP
Arump	MNVPOPPP
Arutabaga	NRTPLPPP
As	VMPPNPPP
Asabja	NMUPPPPP
Asaffola	LTPPPPPP
Asaffron	XMNPNPPP
Asago	MPTRLPPP
Asahur	UKPPPPPP
Asalad	ORLOUPPP
Asalmon	OKWOQPPP
Asaltine	NWMPOPPP
Asambal	OSRPMPPP
Asambar	OXLPNPPP
Asan	TMNPRPPP
Asandwich	RPMOUOOO
Asangria	MSPPPPPP
Asardin	LSPPQPPP
Asatsuma	OVMPNPPP
Asauce	SLMPVPOP
Asauerkraut	KXQPMPPP
Asausage	QKRPSPPP
Asauteed	PVKPOPPP
Asaw	UKPPPPPP
Ascalloped	MSPPPPPP
Aschmear	UJRPPPPP
Ascoop	LMRPOSTP
Ascooped	PRTPKPPP
Ascroll	LTPPPPPP
Aseared	KTPPRPPP
Aseasoning	ONOOUPPP
Asecond	TLPPRPPP
Aseed	THKPYPPP
Asemi	MQUPNPPP
Aseparately	WPNPLPPP
Aserunding	PVNPLPPP
Aserved	UOOPMPPP
Aserving	PMPPPUOP
Aset	RMOPSPPP
Ashady	UKPPPPPP
Ashank	OONPUPPP
Ashaped	RMOPTPPP
Ashatteringly	TMPPPPPP
Asheet	MTOPSOPP
Ashell	FOSTTPPP
Ashelled	LQWPLPPP
Asherry	VMNPPPPP
Ashibuya	ULOPPPPP
Ashort	XJNPQPPP
Ashortcake	OQNPSPPP
Ashot	QOOPVNMO
Ashredded	MTTPLPPP
Aside	VRLONOOP
Asilky	WJPPPPPP
Asimmered	]OMPIPPP
Asimple	WNMPOPPP
Asixinch	MQOPNNXO
Asizzling	TLQPPPPP
Askewer	WPOPKPOP
Askin	EORTWPPP
Askinless	KOK\\PPPP
Askipped	WNNPNPPP
Aslaw	OQLPSPPP
Asleigh	LPPPTPPP
Aslice	JMOPUSTO
Aslimfast	PRLPRPPP
Aslow	SSNPMPPP
Asmall	OQOOJQTS
Asmashed	NWPPKPPP
Asmoky	TISPPPPP
Asmoothy	MQNPVPPP
Asoaked	TORPKPPP
Asofrito	ONUPOPPP
Asome	YMNPNPPP
Asomeone	UOOPMPPP
Asoup	TLNQSOOP
Asouth	KUPPPPPP
Aspam	SMSONPPP
Aspear	OOPPRTMO
Aspice	VKPPPPPP
Aspiced	UKQPPPPP
Aspilled	TOMPPPPP
Asplash	PPOPKWOP
Asponge	QMVPMPPP
Aspray	ULOPPPPP
Aspread	KPQPUPPP
Aspringwater	OONPTPPP
Asprinkle	MSTOOPOO
Asquash	RKNPVPPP
Asqueezed	UNPPMPPP
Asriracha	PVQPJPPP
Ast	TMNPQPPP
Astale	KPUPPPPP
Asteamed	MTTOLPOP
Asteaming	WIPPPPPP
Asteeped	WPMPMPPP
Astew	PLNPWPPP
Astewed	LVMPRPPP
Astick	TNPOUOKO
Astill	\\MLPMPPP
Astir	WPNPKPPP
Astomach	TPPPMPPP
Astoned	OPUPLPPP
Astore	VSNOPMOO
Astring	NSMPRPPP
Astrip	ROMPTQNO
Astroopwafel	HYPPOPPP
Astyle	MOOPVPPP
Asu	LVNPPPPP
Asub	QITPSPPP
Asubmarine	OPMPUPPP
Asugarfree	HSPUPPPP
Asummer	NVQPLPPP
Asun	UKRPOPPP
Asunday	TNOPOPPP
Asundried	PMRPRPPP
Asuper	JWQPOPPP
Asupper	VNPPLPPP
Asushiro	TLPPPPPP
Asweet	RQUONNNO
Asweetened	SRHPTPPP
Asyrup	PPLPUPOP
At	VKNPRPPP
Atabbouleh	OUOPNPPP
Atabouli	PSRPLPPP
Atajin	OXLPMPPP
Atall	KONPMTWO
Atallboy	VLOPOPPP
Atamago	OPTPLPPP
Atamarind	LTRPNPPP
Atangy	WKOPOPPP
Atapa	ULMPSPPP
Atart	RMOPSPPP
Atarte	ONTPPPPP
Ataste	SIPPTPPP
Atawa	JRPPTPPP
Atea	TQMOPPPP
Ateh	PSPPMPPP
Atempeh	PMVPNPPP
Atemperature	MPPPSPPP
Atempura	PITPSPPP
Atender	WMMPPOPP
Atequila	QPSOMPPP
Athat	UOPPMPPP
Athick	QSTOPKNO
Athickened	VPNPLPPP
Athigh	JPVORPOP
Athin	QSTOSJMO
Athinly	NPTPNPPP
Athreeinone	MPOPTPPP
Atiktok	RPOPPPPP
Ating	KVOPPPPP
Atiny	TQOPMOPP
Ato	VONPNPPP
Atoast	NUMORPOO
Atoasted	JSWPMOPP
Atoasty	UINPSPPP
Atoffee	PLWPMPPP
Atomyam	PLVPNPPP
Atonic	PKOPWPPP
Atoo	WNOPMPPP
Atopping	GPQSUPPP
Atortilla	OLRQSPPP
Atouch	UPPPQLOP
Atraderjo	NVOPOOPP
Atricep	SMPPPPPP
Atriple	JSRPRPPP
Atsukemono	PSMPPPPP
Atteok	POUPLPPP
Atube	WPPPLONP
Atully	MUPPNPPP
Atuna	MPUOQOOP
Aturmeric	RLVPLPPP
Atwice	KUPPPPPP
Atwining	LTPPPPPP
Atype	IPOPXPPP
Atzatziki	NUQPLPPP
Auh	UNOPOPPP
Aula	VKPPPPPP
Aulam	PUPPKPPP
Aum	VNOPOPPP
Aume	OOUPLPPP
Auncooked	LPXPMPPP
Aunder	WOOPKPPP
Aunsweetened	KSUPNPPP
Aup	NPMPVOPP
Aupper	LTPPPPPP
Ausual	WONPMPPP
Avanilla	LPSOROPP
Avegan	HSSPSPPP
Avegetable	MNSOUOOO
Avegetarian	LUMPRPPP
Avelvety	TMPPPPPP
Avenison	JTSPPPPP
Aventi	NNOPMUSP
Avermicelli	PJTPRPPP
Avibe	NOLPWPPP
Avine	MSSPMPPP
Awafer	LTRPOPPP
Awarm	VPMPNPPP
Awas	YNOPKPPP
Awashed	KPVPOPPP
Awater	RMROQPOP
Awe	VNPPLPPP
Aweighed	VOOPMPPP
Aweight	TPOPMPPP
Awfh	UNNPOPPP
Awheat	JQTPSPPP
Awhich	VPOPMPPP
Awhile	VPOPLPPP
Awhipped	ISSPRPOO
Awhiskey	PMVPNPPP
Awhite	KPUOTOOO
Awhitebait	NTPPOPPP
Awhiz	MPVPNPPP
Awhole	ORUOQLPO
Awholefood	SLPPQPPP
Awholemeal	NQVOONOO
Awholesome	VJPPPPPP
Awide	NPUPOPPP
Awife	LQPPUOPP
Awine	UNMORPPP
Awing	TOMPQPPP
Awiv	UNOPNPPP
Awow	LSPPQPPP
Awrap	SMNPSPPP
Awrapped	VOOPMPPP
Awth	VNNPMPPP
Ay	VPLPNPPP
Ayam	PMSPPPPP
Ayellow	KRSPQPPP
Ayerba	JTRPPPPP
Ayoajung	TPPPLPPP
Ayupdduk	MSPPPPPP
Azero	ORKPTPPP
Azi	VLOPPPPP
Azone	UNOPNPPP
A\u4e0a\u73ed\u6478	TLPPPPPP
A\u4e1d	NONPVPPP
A\u4e8b\u7ed9	VLOPPPPP
A\u51bb\u67e0\u8336	PVMPMPPP
A\u5473	MOLPYPPP
A\u5634\u8fb9\u8089	PUNPMPPP
A\u591c	VJPPPPPP
A\u5947\u4e9a\u7c7d	NOVPMPPP
A\u5976	KPPSSPPP
A\u5988\u5988	UKPPPPPP
A\u5c0f\u7c73\u7ca5	PTPPLPPP
A\u5c0f\u9f99\u867e	WLPPMPPP
A\u62cc\u996d	PUPPKPPP
A\u663c	UKPPPPPP
A\u6930\u679c	OTMPOPPP
A\u70eb\u9752\u83dc	PULPOPPP
A\u73cd\u73e0	PTLPQPPP
A\u7c89	MOPOTPPP
A\u7ea2\u70e7\u8089	NRSPMPPP
A\u8089\u677e	OSRPLPPP
A\u8150\u76ae	OPTPMPPP
A\u83dc	LPPPUPPP
A\u8981	TPOMPPPP
A\u8d70	UOOPMPPP
A\u8d70\u8471	LOOWNPPP
A\u91cc	XONPLPPP
A\u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
A\u98df\u5497	VNPPMPPP
A\u997c	MTOPPPPP
A\u9985	VONPMPPP
A\u9999	MPOSPPPP
A\u9e21\u7ffc	PRRPLPPP
A\u9ed1	KUPPPPPP
A\ub9db	LOMPWPPP
A\uc57c\uc2dd	TLPPPPPP
B#0,0005 	ZNOOMOOO
B#0.000.5 	NMOOL]OO
B#0.002 	YMNONOOO
B#0.003 	ZMOONNOO
B#0.004 	XMPPMOOP
B#0.02 	TLOONTQO
B#0.03 	YMOPOOOP
B#0.04 	XLOPONPP
B#0/001/2 	QMOPOUPO
B#0/001/4 	MNOPRRTO
B#0/002 	UPPPNNPP
B#0000 	VQOOMOOO
B#01 	RLNNOURO
B#01size 	MMOONWTO
B#02 	SMNNOTRO
B#02size 	MLOONVUO
B#03 	TNNNOSQO
B#03size 	PMOOOVQO
B#04 	UNPNPPQN
B#05 	UNONQOPP
B#exactg 	NMNNNTVQ
B#exactkg 	UOPPPMPO
B#exactmg 	XPPPPJOP
B#exactml 	MOOONVRO
B#exactoz 	LNOONVVN
B#unitbasket 	UPPPPMLS
B#unitclove 	PTPPPLPP
B#unitfinger 	NTRPRKOP
B#unitglass 	POPPOSPP
B#unithandful 	OPPPPNVN
B#unitladle 	PPPPPMVN
B#unitplate 	MOPPPORU
B#unitpot 	TTPPPJNQ
B#unitpump 	PSTPPMMP
B#unitscoop 	OPOPPVON
B#unitshot 	ORWPPOIO
B#unitsquare 	OOPPPQVL
B#unittablespoon 	NNOOPUSN
B#unitteaspoon 	NNOOOUQO
B#w0half 	QONNPSSO
B#w0quarter 	TOOPOORN
B#w0shared 	LONONUH^
B#w0sizehalf 	PMOONSSO
B#w0split 	LNRPNRJZ
B#w0three 	QROPPMTN
B#w0two 	NOPPPQTO
B#w1 	UMNNOSRO
B#w1size 	MMNONXTO
B#w2a 	OMOOOWPO
B#w2few 	OOPPOTOP
B#w2size 	MNOOOVSO
B#w3 	PNNNPURN
B#x1 	OMOPNSVP
B#x2 	MOOOMOWR
B#x3 	OOOPMPVP
B1% 	MQLPWPPP
B196doublelemon (-	PLNSSPPP
B1meat2vegetable -)	PPUPLPPP
B2% 	MOLPXPPP
B2%milk (-	PRSPLPPP
B20% 	UMOPOPPP
B2vegetable1meat -)	PPSPMPPP
B3% 	UNPPMPPP
B30% 	RMUPLPPP
B4.5% 	UPMPOPPP
B5star (-	VKOPPPPP
Ba 	TLNNOVPN
Babacus 	LSPPRPPP
Babout 	VONPMPPP
Babsolute 	SPPPMPPP
Bacross 	TPPPLPPP
Bactual 	UKPPPPPP
Baexactoz 	MNPOOXOO
Bafter 	VRNPKPPP
Bagain 	TPPPMPPP
Baged 	KUNPSPPP
Baioli ()	PVLPOPPP
Bair 	JTRPPPPP
Baka 	YNNPJPPP
Baloevera (-	PULPPPPP
Baloo ()	PIUPRPPP
Balso 	TPNPNPPP
Bambra 	OPTPMPPP
Bamericano ()	MWOPNPPP
Bamtibhaat -)	PTPPLPPP
Bamul 	IXOPOPPP
Bamy 	VMOPOPPP
Banchovy ()	NQOSOPPP
Bangel 	JVPPPPPP
Banimal 	KRRPQPPP
Banko ()	ONVPMPPP
Banna 	VMOPPPPP
Bany 	NPNNVPPP
Bappa 	UMNPPPPP
Bapple ()	SRMOQOOP
Bapplesauce ()	PWLPNPPP
Baround 	WPOPKPPP
Bartichoke 	MRTPNPPP
Bas 	VOOPMPPP
Basian 	LTPPQPPP
Basize 	QLOONWRO
Basparagus ()	NXNPLPPP
Bat 	YOROIOOO
Bate 	\\LMPLPPP
Baunitbed 	TPPPRJPP
Baunitbit 	XOOPPNMO
Baunitbite 	JOPPPVQP
Baunitcup 	NOOOOSQQ
Baunitfootlong 	NWPPPKPP
Baunithandful 	MOOOORUO
Baunitpacket 	OPPPPUNP
Baunitpinch 	UPPPPLPP
Baunitside 	XPPPPJOO
Baunitstick 	WPPPPMNO
Baunittablespoon 	NOPPPUOO
Baunitteaspoon 	LPOPPWOP
Baussy 	VPLPNPPP
Bavocadotoast (-	OUOPMPPP
Bayam ()	NQLPVPPP
Bayran ()	PWLPMPPP
Bb 	XKNPPPPP
Bbaby 	XMMPOPPP
Bbabybel ()	OVNPMPPP
Bbabycarrot (-	PTLPPPPP
Bback 	WOOONOOO
Bbaconeggandcheese (-	WKNPPPPP
Bbaconeggandcheese --	SOSPLPPP
Bbaconroll (-	TKPPQPPP
Bbag 	PNOPMURO
Bbagged 	LWOPOPPP
Bbaked 	TQOPMPPP
Bbakery 	VNKPRPPP
Bball 	NPOPUQNP
Bbamboo 	PRRPMPPP
Bbananaleaf (-	WMMPPPPP
Bbangkit 	MOOPUPPP
Bbanmiansoup -)	PPTPLPPP
Bbar 	QTOPWKJP
Bbara 	OLVPOPPP
Bbarista 	IOYPOPPP
Bbase 	VPMPOPPP
Bbased 	MOOPUPPP
Bbasically 	UONPMPPP
Bbatatavada (-	PMSPPPPP
Bbatch 	TOOPOPPP
Bbath 	VOMPNPPP
Bbatter ()	XMLPOPPP
Bbattered 	NPUPMPPP
Bbc 	TPPPLPPP
Bbed 	XOOPONNO
Bbeef ()	NNROSPPP
Bbeefnoodle (-	TMNPQPPP
Bbeefy 	LTPPPPPP
Bbeehoonkuehdry -)	PPTPLPPP
Bbeen 	IOTPTPPP
Bbefore 	XOOPKPPP
Bbegedil ()	PUNPMPPP
Bbenedict 	UKOPPPPP
Bbernaise 	OVNQLPPP
Bbesan ()	UHSPPPPP
Bbeside 	VOOPLPPP
Bbetween 	YPOPHPPP
Bbeverage 	NPOPTPPP
Bbfast 	VJPPPPPP
Bbhaji ()	NJQPWPPP
Bbhutta ()	LTNPRPPP
Bbig 	TNPPOKUP
Bbiscoff ()	LRTPOPPP
Bbiscotti ()	LVOPOPPP
Bbiscuit ()	ULOORPPP
Bbison 	MSPPPPPP
Bbit 	UNNQQPMO
Bblack 	IPVPQPPP
Bblackcurrant ()	PLPPUPPP
Bblanket 	RLNPVPPP
Bbloodorange (-	PLSPQPPP
Bbluberry 	OXLPNPPP
Bblue 	KTUONPPP
Bblueberry ()	QSQPKPPP
Bboat 	WMOPNPPP
Bbodega 	KUPPPPPP
Bboil 	MPOPTPPP
Bboiled 	PPTPMPPP
Bbone 	DRUSRPPP
Bbostoncream (-	PMWPLPPP
Bbottled 	NSKPUPPP
Bbourke 	LTPPPPPP
Bbowl ()	OMNOSRRP
Bbox 	OQOPWPLO
Bbrain 	VKPPPPPP
Bbrand 	JSPPSPPP
Bbreadandbutter (-	WMNPPPPP
Bbreadroll (-	OYNPIPPP
Bbreadstick ()	OWNPLPPP
Bbreadstuffing (-	PMOPUPPP
Bbreast 	MNVPQPPP
Bbrewed 	WNMPNPPP
Bbrick 	TOOPOPPP
Bbrickfield 	UPOPLPPP
Bbright 	VMOPOPPP
Bbrioch ()	NKVPQPPP
Bbriochroll (-	PNOPRPPP
Bbrisket ()	PPUPKPPP
Bbroken 	KSVPMPPP
Bbroth ()	NLPRTPPP
Bbrown 	MPUPOPPP
Bbrunch 	VLPPNPPP
Bbuckwheat ()	NPTPOPPP
Bbuffalo 	MTQPOPPP
Bbuilt 	UPOPMPPP
Bbulgogi ()	NSSPMPPP
Bbun ()	QKQOSPPP
Bburgerking 	MPOPVPPP
Bburgerwithcheese -)	PNVPLPPP
Bburgerwiththelot -)	POKPWPPP
Bburnt 	UQLPOPPP
Bbutterchickenrice -)	PUPPKPPP
Bbuttered 	LXNPNPPP
Bbuttermilk 	KXRPKPPP
Bbuttery 	VKPPPPPP
Bcab ()	XKNPOPPP
Bcacik 	NVOPMPPP
Bcaffeine 	VMPOOPPP
Bcake ()	SOLOTPPP
Bcalcium 	QOJPWPPP
Bcame 	TPOPNPPP
Bcamel 	JVPPPPPP
Bcan 	TMOPNRQO
Bcandy ()	TJOPSPPP
Bcanned 	LQSPPPPP
Bcappuccino ()	MSSPNPPP
Bcaramel ()	PKVPPPPP
Bcasserole ()	LLPPXPPP
Bcauliflower ()	TLQPOPPP
Bcauliflowercheese (-	PQOPQPPP
Bcelery ()	NVNPOPPP
Bcelestial 	LTPPPPPP
Bcereal ()	UKPPQPPP
Bcerealbar (-	OVOPLPPP
Bchaa ()	MVLPPPPP
Bchaipoh (-	PMUPNPPP
Bchaipohomelette (-	PTOPMPPP
Bcharred 	SLQPPPPP
Bchawal ()	NUOPNPPP
Bchawanmushi ()	PWKPNPPP
Bcheddarcheese (-	PMNPUPPP
Bcheeseontoast -)	ONNPVPPP
Bcheesestick (-	PUMPMPPP
Bchef 	TOOPNPPP
Bcheong 	NONPUPPP
Bcherry ()	ULMOSPPP
Bcheshirecheese (-	SMPPPPPP
Bchestnut 	KTRPOPPP
Bchewy 	TJSPPPPP
Bchickencaesar (-	PPLPUPPP
Bchickencurry (-	PULPPPPP
Bchickencurryandrice -)	PSPPMPPP
Bchickennoodle (-	PKUPPPPP
Bchickennoodle -)	PPVPJPPP
Bchickenrice (-	TLTPMPPP
Bchickenrice -)	PTTPHPPP
Bchickenwing (-	PTLPQPPP
Bchilipepper (-	VKNPRPPP
Bchilled 	VKRPNPPP
Bchinese 	NUMPQPPP
Bchipandgravy -)	PUPPKPPP
Bchipotle 	OMSPSOPP
Bchippy 	LTPPPPPP
Bchocolate ()	OMUOPPPP
Bchocolatechip (-	PLUPOPPP
Bchocolateicing (-	PMPPSPPP
Bchoi 	NUNPOPPP
Bchojang 	JRUPPPPP
Bchoppedcheeseonasub -)	PPUPLPPP
Bchristmadinner (-	LTPPPPPP
Bchristmalunch (-	TLPPPPPP
Bchrysanthemumtea (-	PUOPMPPP
Bchundo 	LWNPOPPP
Bchunk 	TPOPRNMP
Bchunky 	SLUPLPPP
Bcilantro ()	LNOTSPPP
Bcinnamonroll (-	TLLPTPPP
Bcitron 	NNVPNPPP
Bclassic 	TKOPRPPP
Bcleaned 	NOUPNPPP
Bclementine ()	UQLPNPPP
Bcloud 	VKPPPPPP
Bclove 	MPXPMOOP
Bclub 	ISPPTPPP
Bcoated 	TOIPUPPP
Bcoating 	MPMPWPPP
Bcob ()	TLOPPPPP
Bcobra 	LUPPPPPP
Bcocoa ()	SIRPQPPP
Bcoconutchutney (-	PTNPNPPP
Bcoconutmilk (-	RJVPPPPP
Bcoconutyogurt (-	PTPPMPPP
Bcoffeemilk -)	PUPPKPPP
Bcola ()	NNVPOPPP
Bcold 	UNQPMPPP
Bcoleslaw ()	OUNPNPPP
Bcombo 	FSOPXPPP
Bcomfort 	VOMPNPPP
Bcompose 	LTPPPPPP
Bcon 	VPNPLPPP
Bcongee ()	NNPPTPPP
Bconsomme 	NWNPNPPP
Bcook 	KSNPTPPP
Bcookingspray (-	ONMPWPPP
Bcooky ()	TPKNSPPP
Bcool 	ZJNPOPPP
Bcoolpi 	MTPPPPPP
Bcored 	JOXPPPPP
Bcornbread ()	PVPPJPPP
Bcornedbeef (-	PMUPNPPP
Bcorner 	XPOPNMOP
Bcornonthecob (-	OULPQPPP
Bcornonthecob -)	ONOPUPPP
Bcostco 	UKPPPPPP
Bcottagecheese (-	OVNPOOPP
Bcottagecheesebowl (-	PMPPSPPP
Bcourgetti ()	PVMPMPPP
Bcouscous ()	MVOPOPPP
Bcox 	LRSPPPPP
Bcrabby ()	UKPPPPPP
Bcrabmeat (-	POKPVPPP
Bcracked 	YNOPKPPP
Bcrackling ()	XMMPOPPP
Bcranberry ()	RJTPOPPP
Bcrazy 	MRUPMPPP
Bcream ()	QIQQTPPP
Bcreamcheeseicing (-	PJVPPPPP
Bcreaming 	LPUPPPPP
Bcreamlatte (-	PJPPVPPP
Bcreamtea (-	PSPPMPPP
Bcreamtea -)	PUPPKPPP
Bcreamy 	SLPPQPPP
Bcreme 	NLQPVPPP
Bcrepe ()	LQQORPPP
Bcrinkle 	NUNPOPPP
Bcrumb 	NOQNUPPP
Bcrumble ()	SNMOTPPP
Bcrumbled 	TNTPLPPP
Bcrunch 	PNNPUPPP
Bcrunchy ()	TROPMOPP
Bcrushed 	NSSPMPPP
Bcrust 	MOOTRPPP
Bctr 	MTPPPPPP
Bcu 	LTPPPPPP
Bcubed 	OPVPKPPP
Bcupcorn ()	PLTPPPPP
Bcurrant 	ONUPOPPP
Bcurry ()	PNOPUPPP
Bcurryrice -)	PXPPIPPP
Bcurtido 	KXOPPPPP
Bcustard ()	QMQROPPP
Bcut 	ITTPOPPP
Bd 	WKOPOPPP
Bdabba ()	XIPPPPPP
Bdai 	WONPLPPP
Bdal ()	QVPPIOPP
Bdalandrice -)	PTPPLPPP
Bdalbhaat -)	PTSPIPPP
Bdanish ()	TMMPSPPP
Bdanmuji ()	NVOONPPP
Bdarjeeling 	MVOPNPPP
Bdashi 	LOVPPPPP
Bdate ()	VLOPPPPP
Bdauphinoise ()	PUNPMPPP
Bdecadent 	UKPPPPPP
Bdecaf ()	MQQOUOOO
Bdeep 	SKPPRPPP
Bdefrosted 	LOUPPPPP
Bdemiglace (-	PKUPPPPP
Bdense 	VKOPPPPP
Bdeseeded 	NOVPNPPP
Bdiced 	LSVPMPPP
Bdidnt 	\\KNPLPPP
Bdiet 	OSJPUPPP
Bdiluted 	TPQPKPPP
Bdinner 	SLOPSPPP
Bdinnerroll (-	LYOPMPPP
Bdip ()	VIMPTPPP
Bdog 	KPPPVPPP
Bdone 	SPOPNPPP
Bdonne 	UMOPOPPP
Bdosa ()	LVMPQPPP
Bdoubleespresso (-	PLTPPPPP
Bdouhuawithpeanut -)	PTPPLPPP
Bdr 	WIPPPPPP
Bdrained 	LOYPMPPP
Bdrank 	UMPPOPPP
Bdrawn 	KVPPPPPP
Bdressed 	YOKPMPPP
Bdried 	KRVPNOPP
Bdrink 	KMPPYPPP
Bdripping 	UOPPMPPP
Bdrop 	PPPPUONP
Bdrumstick ()	OKSPSPPP
Bdry 	MRQOQPPP
Bduck ()	SNKQSPPP
Bdulcedelech (-	PNUPMPPP
Bdumpling ()	OPLRSPPP
Bduring 	TPOPMPPP
Beach 	XNNPNPPP
Bedamame ()	NZKPOPPP
Bedition 	JPPPVPPP
Beel 	KPWPOPPP
Beggbagel (-	PLOPUPPP
Beggmayonnaise (-	PLTPPPPP
Beggnog 	JWPPPPPP
Beggplant ()	ONTOPPPP
Beggrice -)	PPWPJPPP
Beggtart (-	MSMPSPPP
Beggwhite (-	ULOPPPPP
Belevense 	VKPPPPPP
Benchilada ()	SMMPSPPP
Benergy 	MLONOQUT
Benoki ()	PNSPOPPP
Benrobed 	XNOPKPPP
Bespresso ()	NOUPOPPP
Bevening 	SOOPNPPP
Beverything 	GUSPPPPP
Beverythingbagel (-	OJQPVPPP
Bextra 	]LKOPOOO
Beye 	VMPPOOPP
Bezme 	NUOPNPPP
Bf 	ULPPPPPP
Bfactor 	MTPPPPPP
Bfafdajalebi -)	PTPPLPPP
Bfarm 	KSPPRPPP
Bfarmer 	JSTPPPPP
Bfastfood 	ORJPUPPP
Bfat 	PLMRVOOO
Bfeather 	SMPPPPPP
Bfeta ()	OTNPQPPP
Bfigure 	YOONQMNN
Bfillet 	MPTPTOMP
Bfilling 	WONPNPPP
Bfilo ()	MMXPNPPP
Bfinely 	KQWPNPPP
Bfinished 	UOOPMPPP
Bfirst 	WLPPMPPP
Bfish ()	XIOPQPPP
Bfishandchip -)	QMPPSPPP
Bfishbowl ()	UMNPPPPP
Bfishcake ()	NOVPMPPP
Bfishcurry (-	OTNPOPPP
Bflake ()	PONPSPPP
Bflakedalmond (-	PVMPMPPP
Bflaky 	UIRPPPPP
Bflapjack ()	KVOPPPPP
Bflavored 	SNGPZPPP
Bflaxseed ()	PUQPKPPP
Bfloss 	POUPMPPP
Bflour ()	OKRPUPPP
Bflourtortilla (-	PLUPOPPP
Bfluffy 	XIPPPPPP
Bfolded 	VPNPMPPP
Bfor 	YMOPMPPP
Bfortune 	KWPPNPPP
Bfragrant 	ULPPPPPP
Bfrank 	TMNPQPPP
Bfrappuccino ()	NMMPXPPP
Bfree 	WHOPRPPP
Bfrench 	LTRPOPPP
Bfrenchdressing (-	PNOPSPPP
Bfrenchoniondip (-	PVNPLPPP
Bfried 	STLONPPP
Bfriedchicken (-	RNMPTPPP
Bfriedegg (-	PUOPMPPP
Bfriedfish (-	PTKROPPP
Bfriedonion (-	PNUPOPPP
Bfriedrice (-	MMSRRPPP
Bfrijole 	KPVPPPPP
Bfrite 	PWMPLPPP
Bfrittata ()	MNOPVPPP
Bfritter 	NQMPVPPP
Bfrm 	VNMPNPPP
Bfrom 	SNQPOPPP
Bfrothy 	WJPPPPPP
Bfrozen 	MUQOPOOO
Bfruit ()	SMJNXPPP
Bfruitcake ()	PLPPUPPP
Bfruitjuice (-	PLSPRPPP
Bfry ()	OTNPPPPP
Bfudgy 	SMPPPPPP
Bfukujinzuke 	KVOPPPPP
Bfurikake ()	OUQPLPPP
Bgalangal ()	LVNPPPPP
Bgalbi ()	TRKPPPPP
Bgao 	JPTPQPPP
Bgarden 	MTRPMPPP
Bgarlicbread (-	UUNMJPPP
Bgarlicdip (-	PVLPNPPP
Bgarlicky 	TLPPPPPP
Bgarlicsauce (-	OITQSPPP
Bgate 	VLPPNPPP
Bgenmai ()	PUNPLPPP
Bgeorgia 	UOMPOPPP
Bgeotjeori ()	PSMPPPPP
Bghee ()	OURPKPPP
Bgim ()	PVNPLPPP
Bgingerbread 	IWPPPPPP
Bginkgo 	NNTPPPPP
Bgirldinner (-	TLPPPPPP
Bgizzard 	MRUPLPPP
Bglass 	NROPMTPP
Bglenfiddich 	KUPPPPPP
Bglutenfree 	NQMPUPPP
Bgochujang ()	OOUPNPPP
Bgoing 	VOOPMPPP
Bgoji 	PPVPKPPP
Bgolden 	VIOQQPPP
Bgomen 	KURPNPPP
Bgooey 	TLPPPPPP
Bgot 	VLOPOPPP
Bgrahamcracker (-	PKRPSPPP
Bgrande 	MOOPMTUP
Bgrated 	NRTPMPPP
Bgravy ()	RLLRUPPP
Bgraze 	LTPPPPPP
Bgreek 	LMVPQPPP
Bgreeksalad (-	PWNPKPPP
Bgreen ()	POSOTNOO
Bgreenbean (-	PUKPQPPP
Bgreenonion (-	PULPPPPP
Bgreensalad (-	PWKPNPPP
Bgremolata 	MUNPPPPP
Bgrilled 	LTRPOPPP
Bgrissini ()	PUOPLPPP
Bguava ()	MONPVPPP
Bguavajuice (-	PNPPRPPP
Bgujju 	LTPPPPPP
Bgulamelaka (-	PKVPPPPP
Bhad 	ZMNPLPPP
Bhair 	VMPPNPPP
Bhalfandhalf -)	PNNPTPPP
Bhalfbaked (-	WKLPRPPP
Bhalfsugar 	JN[PMPPP
Bhalloumi ()	LUSOOPPP
Bhalved 	OOVPLPPP
Bhamburg ()	TNKPSPPP
Bhandful 	MOOPKWSP
Bhangover 	VPMPMPPP
Bhannah 	TMOPPPPP
Bharmless 	LTPPPPPP
Bhas 	VONPNPPP
Bhashbrown ()	QUKOPPPP
Bhawthorn ()	PLTPPPPP
Bhazelnut ()	ORUPKPPP
Bhead 	POPPVNNP
Bheaped 	XPPPMPLP
Bhearty 	QLSPPPPP
Bher 	XKPPNPPP
Bherb ()	SIQPSPPP
Bherby 	UKPPPPPP
Bherring 	MYNPMPPP
Bhijiki ()	PVOPKPPP
Bhint 	PWPPOKPP
Bhis 	WJPPOPPP
Bhiyayakko ()	NVOPNPPP
Bhoesik 	UKPPPPPP
Bhoisin ()	POUPLPPP
Bhold 	UOOPNPPP
Bhollandaise ()	MOWOOPPP
Bholy 	MNUPPPPP
Bhomemade 	UOKPRPPP
Bhoney ()	QUPPLPPP
Bhorseback 	MPPPTPPP
Bhorseradish 	MVPPMPPP
Bhotdogbun (-	PKOPVPPP
Bhotelbreakfast (-	VJPPPPPP
Bhothoney (-	PNTPNPPP
Bhulled 	OPUPLPPP
Bhummus ()	MWOPNPPP
Bi 	XMOONOOO
Bice ()	RJNPVPPP
Biced 	LTOTNPOP
Bie 	UNOPNPPP
Bim 	VNPPMPPP
Binc 	TOOPNPPP
Bincl 	WOOPLPPP
Bindian 	VNMPPPPP
Bindividual 	LPOPUPPP
Bingredient 	VOLPOPPP
Binnocent 	KUPPPPPP
Binside 	TTNPKPPP
Binstant 	KUOPRPPP
Bintestine 	MPVRKPPP
Bit 	XONOMPOP
Bitalian 	LRLPVPPP
Bitem 	POOPQTMP
Bits 	XNNPMPPP
Bjacketpotato (-	OLOPVPPP
Bjacketpotatowithtuna -)	PMOPTPPP
Bjagarikosalad -)	PPXPHPPP
Bjalapeno ()	NLRSQPPP
Bjan 	TNNPPPPP
Bjangjorim ()	PVJPPPPP
Bjapchae ()	NTPPNPPP
Bjeerarice (-	PWKPOPPP
Bjeonju 	KQTPQPPP
Bjerkchickenriceandpea --	PUPPKPPP
Bjerkchickenwithriceandpea -)	PIPPWPPP
Bjess 	TMOPPPPP
Bjo 	UONPOPPP
Bjrfrosty (-	PTOPNPPP
Bjuice ()	SLKQVPPP
Bjuicy 	XIOPPPPP
Bjumbo 	NTSPQJPP
Bjust 	VQNPNPPP
Bkaedama ()	PTLPPPPP
Bkaju ()	VNLPPPPP
Bkale ()	SOSPLPPP
Bkamaboko 	NNUPNPPP
Bkanten 	MNWPOPPP
Bkaofu 	KVPPPPPP
Bkat 	WOLPNPPP
Bkatsu ()	VMLPQPPP
Bkcalmatecheese -)	PPVPJPPP
Bkebab ()	TMOPPPPP
Bkena 	SMPPPPPP
Bkenduri 	VNOPNPPP
Bkernel 	MMSPTPPP
Bkesar 	RMUPMPPP
Bketupat ()	PWOPLPPP
Bkey 	OPUPMPPP
Bkinako 	NUPPMPPP
Bkingfish 	MOUPOPPP
Bkinpira ()	PVOPKPPP
Bkm 	TOOPNPPP
Bkoala 	LTPPPPPP
Bkofta ()	PLTPPPPP
Bkokum 	MSTPMPPP
Bkonbini 	LTPPPPPP
Bkopio (-	PTMPOPPP
Bkraut 	NLXPNPPP
Bl 	UNOPKPTO
Blabneh ()	PUMPOPPP
Blady 	MWOPNPPP
Blager ()	MPVPLPPP
Blard 	JRSROPPP
Blarge 	KSPPLPRS
Blatte ()	OSLPSPPP
Blavosh 	OVNPNPPP
Blayer 	ZOLPLPPP
Blayered 	XPNPKPPP
Blayover 	ULPPPPPP
Bleaf 	PTSPQMLO
Bleek ()	OKSPSPPP
Bleft 	VOOPMPPP
Bleftover 	]JKPOPPP
Blemonpepper (-	PNXPKPPP
Blemonpotato (-	PTPPLPPP
Blemuni 	VLNPPPPP
Bless 	LPXPMPPP
Blettucewrap (-	PLTPPPPP
Blevel 	SOVPPLMP
Blifesaver (-	SNOPPPPP
Blight 	PNNOUPPP
Blil 	TLPPPPPP
Blimejuice (-	PVNPLPPP
Bline 	VNOPNPPP
Blingonberry 	OWOPLPPP
Bliqueur ()	PQLPSPPP
Blittle 	YOOPMONP
Bloaf 	OPPPUOMP
Blol 	TPPPMPPP
Blondi 	LVPPOPPP
Blong 	KRQPRPPP
Blongbean (-	PKVPOPPP
Blou 	PPMPSPPP
Blouisa 	KUPPPPPP
Blow 	XJPPOPPP
Blowfat 	KSPPSPPP
Blowsalt 	OQJPXPPP
Blowsugar 	MPRPRPPP
Blunch 	RMOPSPPP
Blunchbox (-	WLNPNPPP
Blurpak ()	MVOOOPOO
Bluscious 	ULPPPPPP
Blychee ()	PPUPKPPP
Bm 	[NMPJPPP
Bmackerel ()	OPUPLPPP
Bmade 	SNRPNPPP
Bmadeleine ()	VKOPPPPP
Bmandarin ()	OUPPLPPP
Bmanner 	KUPPPPPP
Bmaple ()	RGWPPPPP
Bmarch 	MPPPTPPP
Bmargarine ()	PMMPWPPP
Bmargherita ()	NKTPSPPP
Bmarigold 	KUPPPPPP
Bmarinade 	ONMPWPPP
Bmarinated 	WOMPNPPP
Bmarmalade 	LWQPMPPP
Bmarmite ()	OVOPLPPP
Bmarshmallow ()	MSRRLPPP
Bmasala 	NLUPSPPP
Bmash ()	OVOPLPPP
Bmashed 	PSSPKPPP
Bmata 	OTQPLPPP
Bmatcha ()	ONWPMPPP
Bmate 	KPPPVPPP
Bmattha ()	PULPOPPP
Bmatzo ()	OOUPNPPP
Bme 	WKPPOPPP
Bmeal 	IOOPXPPP
Bmealprepbox (-	ULPPPPPP
Bmeat 	NPKOZOPP
Bmedium 	NPRPLRSO
Bmeekia (-	PKWPOPPP
Bmeesua (-	PSNPOPPP
Bmei 	WONPMPPP
Bmelting 	WLOPNPPP
Bmerah 	PPMPTPPP
Bmexican 	MQNPTPPP
Bmexicanrice (-	PSMPPPPP
Bmicrowave 	LTRPOPPP
Bmicrowaved 	UNNPOPPP
Bmike 	OPTPMPPP
Bmild 	KOWPNPPP
Bmilktea (-	RGQPWPPP
Bmince ()	SMRNQPPP
Bminceandpotato -)	PVPPJPPP
Bminced 	LPYPMPPP
Bminestrone ()	LTQPOPPP
Bmini 	JTVPKNSO
Bmint ()	RKRPQPPP
Bminus 	YONPKPPP
Bminute 	JUPPRPPP
Bmisosoup (-	OVOPMPPP
Bmix 	OOOPTPOP
Bmixed 	UNOPOPPP
Bmixedvegetable (-	PLVPOPPP
Bmocha ()	OPMPTPPP
Bmon 	TLPPPPPP
Bmoong 	OMWPMPPP
Bmore 	SLTPOPPP
Bmoriawase 	LOOPVPPP
Bmorley 	TLPPPPPP
Bmorning 	KPPPVPPP
Bmozzarella ()	OMVPOPPP
Bmr 	VKPPPPPP
Bmrs 	VKOPPPPP
Bmsw 	MSPPPPPP
Bmuffin ()	RNMPSPPP
Bmugful 	UKPPPPPP
Bmulberry ()	TNNPPPPP
Bmultigrain ()	LPUORPOO
Bmultigrainrice (-	PSMPPPPP
Bmum 	VLPPOPPP
Bmunchy ()	TLPPPPPP
Bmuscat 	LRVPLPPP
Bmushroomsauce (-	PKNPWPPP
Bmushroomtoast -)	PSSPJPPP
Bmutton ()	SHTPQPPP
Bmy 	XLQONOOO
Bmyoga 	MTPPOPPP
Bnaan ()	PULPOPPP
Bnaked 	NUOPNPPP
Bnana 	IUSPNPPP
Bnapa ()	PKVPOPPP
Bnashta 	ULPPPPPP
Bnasi ()	NVNPNPPP
Bnasibiryanichicken -)	PPUPKPPP
Bnasibiryanimutton -)	PPSPMPPP
Bnasiimpit (-	PMSPPPPP
Bnatto ()	MUOPOPPP
Bnear 	VOOPLPPP
Bneat 	PPTPMPPP
Bneck 	LONPWPPP
Bnectarine ()	OWMPNPPP
Bneep 	PVMPMPPP
Bnegi 	LQUPNPPP
Bnest 	ZJNPNPPP
Bnewton 	VNMPOPPP
Bnibble 	VNPPOMPO
Bnip 	UKPPPPPP
Bno 	UPQOOOOO
Bnon 	POMPUPPP
Bnondairy 	NPMPUPPP
Bnondairymilk (-	PNLPWPPP
Bnonfat 	JUQOSOOP
Bnonfatcap (-	PTPPLPPP
Bnoodlesoup (-	PLOPUPPP
Bnoryangjin 	VPKPOPPP
Bnos 	VLOPPPPP
Bnothing 	YOMPMPPP
Bnougat 	PPUPKPPP
Bnt 	UOMPOPPP
Bnut ()	SJPOTPPP
Bnutella ()	MWOPMPPP
Bnutty 	WKOPPOPP
Boat ()	NMVOQOOP
Boatcake ()	NVLPPPPP
Boatlatte (-	OVOPNOPP
Boatmilk -)	OWNPLPPP
Boaxaca 	OMUPPPPP
Boff 	UOPPMPPP
Boffice 	UOOPNPPP
Boil ()	PMNQUPPP
Bolive ()	WKNRNPPP
Bomad 	TLPPPPPP
Bonion ()	RIRQRPPP
Bonionring (-	PVLPOPPP
Bonsentamago (-	PTLPPPPP
Borchard 	VLNPOPPP
Border 	YPOPNLNQ
Boriginal 	LOQPTPPP
Boroshi 	OPMPUPPP
Botah ()	OUNPOPPP
Bother 	LQNPVPPP
Bout 	WMNPMPPP
Boutside 	VPNPMPPP
Bover 	VQMPLPPP
Boyster ()	UMMPQPPP
Boysteregg (-	PMUPNPPP
Bp 	VLOPPPPP
Bpan 	GTRPSPPP
Bpandan 	OOVPLPPP
Bpanko ()	NNXPMPPP
Bpapadum ()	PNTPNPPP
Bpapaya ()	MUPPNPPP
Bpaper 	VKPPOPPP
Bpari 	UONPOPPP
Bparmesan ()	NXMOOPPP
Bparsley ()	MRUPNPPP
Bpartially 	NPPPSPPP
Bpassionfruit ()	OSSPLPPP
Bpaste 	NOMPWPPP
Bpastel 	UKPPPPPP
Bpastry ()	OMPOUPPP
Bpate ()	OWLQNPPP
Bpatty ()	TNKPTPPP
Bpayday 	XKNPOPPP
Bpea ()	RVMPLPPP
Bpeanut ()	POWQJPPP
Bpeanutbuttercup (-	PPTPLPPP
Bpeanutpowder (-	OMRTOPPP
Bpeanutsauce (-	RTLONPPP
Bpeasoup (-	VJQPPPPP
Bpecan ()	OUOPMPPP
Bpeel 	FPVQSPPP
Bpeeled 	NNYPLPPP
Bpekingduck (-	TLPPPPPP
Bpepper ()	UKNPSPPP
Bpepperoni ()	PMQPRPPP
Bpeppersauce (-	PQMPSPPP
Bperfectly 	UMPPOPPP
Bperilla 	NOUPMPPP
Bperinaise 	MTQPNPPP
Bpetit 	PVPPKPPP
Bphulka ()	MVNOPPPP
Bpickled 	KUQPPPPP
Bpickledginger (-	POQPPPPP
Bpie ()	TLMOTPPP
Bpig 	JQTQOPPP
Bpillowy 	WKPPOPPP
Bpiped 	TPPPMPPP
Bpistachio ()	OQUPKPPP
Bpitapocket (-	PLPPTPPP
Bplain 	MVSPMOPP
Bplate 	PPOPUONQ
Bplatter 	TMNPRPPP
Bplaymade 	MSPPPPPP
Bpms 	VLPPOPPP
Bpod 	LKSPUPPP
Bpodded 	NNTPPPPP
Bpoint 	VKPPOPPP
Bpolenta ()	NXMPNPPP
Bpomegranate ()	OTPPNPPP
Bpomfret 	NRTPMPPP
Bpool 	VLPPOPPP
Bpop ()	SLNPTPPP
Bpopchip ()	PTLPPPPP
Bpopper 	NUOPMPPP
Bpork ()	MLXPQPPP
Bporkbelly (-	RLUPMPPP
Bporkfloss (-	PUIPRPPP
Bporknoodle -)	PPVPJPPP
Bporkroll (-	UPLPNPPP
Bporkscratching (-	PULPNPPP
Bport ()	TLPPPPPP
Bportion 	LOPPPQTP
Bpot 	ONNPTROO
Bpotatobhaji (-	PLTPPPPP
Bpotnoodle (-	MUOPPPPP
Bpouch 	OOPPVQKP
Bpowder 	MNQPVPOP
Bpresident 	MPPPSPPP
Bprof 	TLPPPPPP
Bpromite 	PUOPMPPP
Bprosciutto ()	MSTPMPPP
Bprotein 	ULKPUPPP
Bprovolone ()	OLUPPPPP
Bpuerto 	OPNPUPPP
Bpuffpastry (-	PKVPOPPP
Bpulled 	TPPPMPPP
Bpulledpork (-	RLQPRPPP
Bpunch 	LWOPNPPP
Bpure 	RSOPMPPP
Bpuree 	NNMPWPPP
Bpureed 	SMSPNPPP
Bquad 	LPSPQPPP
Bquartered 	OPUPLPPP
Bquartersugar 	MPYPLPPP
Bquest 	NSPPPPPP
Bquick 	TLPPPPPP
Bquinoa ()	NUQOMPPP
Bquinoasalad (-	ONOPTPPP
Brabe 	OPNPTPPP
Bragi 	LPTPPPPP
Bragu ()	PLOPUPPP
Braisin ()	OIPPXPPP
Braita ()	NTLQQPPP
Bramekin 	UKPPPPPP
Bramen ()	TJQPRPPP
Brare 	MNWPNPPP
Brasam ()	POTPMPPP
Brasher ()	[IMPPPPP
Bratatouille 	KYNPOPPP
Brated 	VLOPOPPP
Braw 	LSVPMOPP
Bready 	FUSPSPPP
Bredbean (-	PNSQNPPP
Breddate (-	PKTPQPPP
Bredleicester (-	PMTPOPPP
Bredlentil (-	PNSPOPPP
Breduced 	TPPPMPPP
Breese ()	VMNPOPPP
Bregular 	MSUPKMSP
Bremoved 	LPPPUPPP
Brendang ()	PMWPLPPP
Brestaurant 	VOJPRPPP
Brib ()	RKTOOPPP
Bribbon 	QMMPUPPP
Brice ()	PUMRNOOO
Briceball (-	PKTPRPPP
Bricebowl (-	THKPYPPP
Bricenoodle -)	PPKPUPPP
Briceomelette (-	PVNPMPPP
Briceomelette -)	PVPPJPPP
Bricepapad -)	PTPPLPPP
Brigatoni ()	PLOPUPPP
Bring 	PPPPUNNP
Brinsed 	MPYPKPPP
Bripe 	ULPPQPPP
Brisotto ()	LQNPUPPP
Brm 	UONPNPPP
Broasted 	OTQPMPPP
Broastedpotato (-	PUMPNPPP
Broastedredpepper (-	PKTPQPPP
Brokeby 	MTPPPPPP
Broll ()	VJMPTPPP
Brolled 	ZMLPOPPP
Bromaine ()	XKQPMPPP
Broot 	LSRPPPPP
Broti ()	QSPPMPPP
Brotibakarkaya -)	PPTPLPPP
Broux 	LOUPPPPP
Brs 	VKPPPPPP
Bruby 	UNNPOPPP
Brump 	MNVPOPPP
Brutabaga 	NSSPLPPP
Brye ()	QLPPSPPP
Bryebread (-	PVOPLPPP
Bs 	VMPPNPPP
Bsabja 	NMUPPPPP
Bsabzi ()	RKNPVPPP
Bsaffola 	LTPPPPPP
Bsaffron ()	XMKPPPPP
Bsahur 	UKPPPPPP
Bsalad ()	NPKOYPPP
Bsaladbar (-	UKPPPPPP
Bsaladchicken -)	PVPPKPPP
Bsaladcream (-	PVPPKPPP
Bsalmon ()	OLXPNPPP
Bsalmonandvegetable -)	PVPPJPPP
Bsalt ()	UMKQRPPP
Bsalted 	JNVPTPPP
Bsaltedegg (-	OOUPNOPP
Bsaltine ()	OWMPOPPP
Bsambal ()	OLVPOPPP
Bsambar ()	OXLPNPPP
Bsambarrice -)	PMPPSPPP
Bsan 	TMNPRPPP
Bsandwich ()	QQMORPPP
Bsangria ()	MSPPPPPP
Bsardin 	LTPPQPPP
Bsatsuma ()	OVMPNPPP
Bsauce ()	SLMPUPPP
Bsauerkraut 	KXQPMPPP
Bsauteed 	PUMPNPPP
Bsaw 	UKPPPPPP
Bsayur ()	PTPPMPPP
Bschmear ()	UJRPPPPP
Bscoop 	MOOPOSTP
Bscooped 	PRTPKPPP
Bscotch 	KSSPOPPP
Bscrambled 	NNQPSPPP
Bscroll 	LTPPPPPP
Bseared 	KTPPQPPP
Bseasoning ()	ONOOUPPP
Bseaweed ()	NTPPMPPP
Bsecond 	TLPPRPPP
Bseed ()	THLPYPPP
Bsemi 	LOUPPPPP
Bseparately 	WPNPLPPP
Bserunding ()	PVNPLPPP
Bserved 	UOOPMPPP
Bserving 	PMPPPUOP
Bsesamepaste (-	PKWPOPPP
Bset 	PNOPTPPP
Bshady ()	UKPPPPPP
Bshank 	OONPUPPP
Bshaobingwithegg -)	PUNPMPPP
Bshaped 	RMOPTPPP
Bshatteringly 	TMPPPPPP
Bsheet 	MTOPSOPP
Bshell 	FPTTSPPP
Bshelled 	LQWPLPPP
Bshepherd 	NNWPNPPP
Bsherry ()	VMNPPPPP
Bshibuya 	ULOPPPPP
Bshort 	VKMPRPPP
Bshortcake 	OQNPSPPP
Bshot 	QOOPVNMO
Bshredded 	MWQPLPPP
Bshrimpcracker (-	PWLPNPPP
Bside 	XNNONOOP
Bsidesalad (-	OUMPPPPP
Bsilky 	WJPPPPPP
Bsimmered 	]OMPIPPP
Bsimple 	WNMPOPPP
Bsixinch 	MQOPNNXO
Bsizzling 	TLQPPPPP
Bskewer ()	UPPPMPOP
Bskin 	EOSTVPPP
Bskinless 	KOK\\PPPP
Bskipped 	WNNPNPPP
Bslaw ()	OQLPSPPP
Bsleigh 	LPPPTPPP
Bslice 	JMOPTSTO
Bsliced 	OSROMPPP
Bslimfast ()	PRLPRPPP
Bslow 	STNPLPPP
Bsmall 	NPPOKQTS
Bsmoked 	JUPPQPPP
Bsmokedduck (-	PMUPNPPP
Bsmokedhaddock (-	PLTPPPPP
Bsmokedsalmon (-	OWNPMPPP
Bsmoky 	TISPPPPP
Bsmoothy ()	MPOPUPPP
Bsoaked 	TORPKPPP
Bsoda ()	RKPOUPPP
Bsofrito 	ONUPOPPP
Bsome 	YMNPNPPP
Bsomeone 	UOOPMPPP
Bsoup ()	TLLQTPPP
Bsourcream (-	ONMURPPP
Bsous 	OOVPMPPP
Bsouth 	KUPPPPPP
Bsoy ()	NOUPOPPP
Bsoysauce (-	QLRPRPPP
Bspam ()	SMSONPPP
Bsparkling 	SLNPTPPP
Bspear 	OOPPRTMO
Bspice ()	VKPPPPPP
Bspiced 	UKQPPPPP
Bspilled 	TOMPPPPP
Bsplash 	PPOPKWOP
Bsponge 	QMVPMPPP
Bspray 	VKOPPPPP
Bspread 	KRRPRPPP
Bsprinkle ()	MSTOOPOO
Bsqueezed 	UNPPMPPP
Bsriracha ()	PVQPJPPP
Bst 	TMNPQPPP
Bstale 	KPUPPPPP
Bsteamed 	MUSOMPPP
Bsteaming 	WIPPPPPP
Bsteeped 	WPMPMPPP
Bstewed 	LVMPRPPP
Bstick 	SOQPTOKP
Bstill 	\\MLPMPPP
Bstir 	WPNPKPPP
Bstirfry ()	VQMPMPPP
Bstock ()	UJPPQPPP
Bstomach 	TPPPMPPP
Bstoned 	OPUPLPPP
Bstore ()	VSNOPMOO
Bstrawberry ()	KQVPOPPP
Bstringcheese (-	PTMPPPPP
Bstrip 	RONPTQNO
Bstroopwafel 	HYPPOPPP
Bstyle 	KOOPWPPP
Bsu 	LVNPPPPP
Bsub ()	QIRPUPPP
Bsubmarine 	OPMPUPPP
Bsugarfree 	HSPUPPPP
Bsun 	VLRPNPPP
Bsundaylunch (-	VMOPOPPP
Bsundriedtomato (-	PMRPRPPP
Bsuper 	JVQPOPPP
Bsupper 	VNPPLPPP
Bsushiro ()	TLPPPPPP
Bsweet ()	VOUOJOOO
Bsweetened 	SRHPTPPP
Bsweetpotato (-	QIWPPPPP
Bsweetpotatofry (-	PXLPMPPP
Bsweetpotatooatmeal (-	PTPPMPPP
Bsweetsauce (-	PMTPOPPP
Bswiss ()	RMPPRPPP
Bt 	WKOPOPPP
Btabbouleh ()	OUOPNPPP
Btabouli ()	PSRPLPPP
Btaco ()	SLKPWPPP
Btajin ()	OXLPMPPP
Btall 	KONPMTWO
Btallboy 	VLOPOPPP
Btamago 	OPUPMPPP
Btamarind 	LSSPNPPP
Btangy 	WKOPOPPP
Btapa ()	ULMPSPPP
Btart 	RMOPRPPP
Btartar 	LNUROPPP
Btartare 	MURPMPPP
Btarte 	ONTPPPPP
Btawa 	LQPPTPPP
Btea ()	UNNOQPPP
Bteaegg (-	MVNPOPPP
Btempeh ()	PMVPNPPP
Btemperature 	MPPPSPPP
Btender ()	WMMPPOPP
Btequila ()	QPSOMPPP
Bteriyaki 	MSPPRPPP
Bteriyakichicken (-	NMXPMPPP
Bthat 	UNPPMPPP
Bthick 	RRUPOKNO
Bthickened 	VPNPLPPP
Bthigh 	JPWOQPPP
Bthin 	RQUPRJMO
Bthinly 	NPTPNPPP
Bthreeinone 	MNOPVPPP
Btiger 	MTOPPPPP
Btiktok 	RPOPPPPP
Bting 	KVOPPPPP
Btiny 	VOOPMOPP
Bto 	VONPNPPP
Btoast ()	OTMORPPP
Btoasted 	JSWPMOPP
Btoasty ()	VINPSPPP
Btoffee ()	QLWPLPPP
Btofu ()	QJTORPPP
Btofumisosoup (-	PTPPLPPP
Btomatosauce (-	OKROUOPP
Btomyam ()	PLVPNPPP
Btoo 	XNOPMPPP
Btopping 	GRQSTPPP
Btortilla ()	OKSQRPPP
Btouch 	UPPPQLOP
Btrail 	UPOPLPPP
Btricep 	SMPPPPPP
Btriple 	JSSPQPPP
Btsukemono ()	PSMPPPPP
Btteok ()	POUPLPPP
Btube 	XPPPLONP
Btully 	MUPPNPPP
Btunainspringwater (-	PJVPPPPP
Btunainspringwater -)	OONPTPPP
Btunamayonnaise (-	PNUPMPPP
Btunameltonrye -)	PPTPMPPP
Bturkish 	HRQPVPPP
Bturmeric ()	RLVPLPPP
Btwice 	KUPPPPPP
Btwining 	LTPPPPPP
Btype 	IPOPXPPP
Btzatziki ()	NUQPLPPP
Buh 	UNOPOPPP
Bula 	VKPPPPPP
Bum 	VNOPOPPP
Bume ()	OKWPOPPP
Buncooked 	LPXPMPPP
Bunder 	WOOPKPPP
Bunsweetened 	JSRQQPPP
Bunsweetenedalmondmilk (-	PLUPPPPP
Bunsweetenedsoymilk (-	PVLPNPPP
Bup 	NONPVPPP
Bupper 	LTPPPPPP
Busual 	WONPMPPP
Bvanilla 	MNVPQPPP
Bvegan 	HSSPRPPP
Bvegetable ()	NKSOVPPP
Bvelvety 	TMPPPPPP
Bvenison 	JTSPPPPP
Bventi 	NNOPMUSP
Bvermicelli ()	PJUPQPPP
Bvibe 	NOLPWPPP
Bvine 	MSSPMPPP
Bwafer 	LTQPPPPP
Bwalkersaltandvinegar --	PPVPJPPP
Bwalnut ()	NROORPPP
Bwarm 	VPMPNPPP
Bwas 	YNOPKPPP
Bwashed 	KPVPOPPP
Bwe 	VNPPLPPP
Bwedgewithsourcream --	PLPPTPPP
Bwedgewithsourcreamandsweetchili --	OXOPKPPP
Bweighed 	VOOPMPPP
Bweight 	TPOPMPPP
Bwfh 	UNNPOPPP
Bwheat 	JOUPSPPP
Bwhich 	VPOPMPPP
Bwhile 	VPOPLPPP
Bwhipped 	IVQPPPPP
Bwhippedcream (-	NMTQQOOO
Bwhiskey ()	PKXPNPPP
Bwhite 	KQUPQPPP
Bwhitebait ()	NTPPOPPP
Bwhitebean (-	PPKPUPPP
Bwhitechocolate (-	PNUPNPPP
Bwhiterice (-	PYKPMPPP
Bwhiz 	MPVPNPPP
Bwhole 	PRSOQKQO
Bwholefoodhotbar (-	UKPPPPPP
Bwholesome 	VJPPPPPP
Bwide 	NPUPOPPP
Bwine ()	UNMOQPPP
Bwing ()	TONPPPPP
Bwingandchip -)	PVPPJPPP
Bwiv 	UNOPNPPP
Bwontonmeedry -)	PPTPLPPP
Bwow 	LSPPQPPP
Bwrap ()	SKOPSPPP
Bwrapped 	VOOPMPPP
Bwth 	VNNPMPPP
Bxiao 	WMNPOPPP
By 	VPLPNPPP
Byellowtail ()	PMUPOPPP
Byerba 	JTRPPPPP
Byoajung ()	TPPPLPPP
Byogurtcoveredraisin (-	PIWPPPPP
Byorkshire ()	PLTPPPPP
Bytfdry -)	PPUPKPPP
Byupdduk 	MSPPPPPP
Bzero 	ORLPTPPP
Bzichar (-	VLOPOPPP
Bzone 	UNOPNPPP
Bzucchini ()	OKXPNPPP
B\u4e0a\u73ed\u6478 	TLPPPPPP
B\u4e1d 	NONPVPPP
B\u4e8b\u7ed9 	VLOPPPPP
B\u51bb\u67e0\u8336 ()	PVMPMPPP
B\u5473 	MOLPYPPP
B\u5634\u8fb9\u8089 ()	PUNPMPPP
B\u591c 	VJPPPPPP
B\u5947\u4e9a\u7c7d 	NOVPMPPP
B\u5976 	KPPSSPPP
B\u5988\u5988 	UKPPPPPP
B\u5c0f\u7c73\u7ca5 ()	PTPPLPPP
B\u5c0f\u9f99\u867e ()	WLPPMPPP
B\u62cc\u996d ()	PUPPKPPP
B\u663c 	UKPPPPPP
B\u6930\u679c ()	OTMPOPPP
B\u70eb\u9752\u83dc ()	PULPOPPP
B\u73cd\u73e0 ()	PTLPQPPP
B\u7c89 	MOPOTPPP
B\u7ea2\u70e7\u8089 ()	NRSPMPPP
B\u8089\u677e ()	OSRPLPPP
B\u8150\u76ae 	OPTPMPPP
B\u83dc 	LRPPTPPP
B\u8981 	TPOMPPPP
B\u8d70 	UOOPMPPP
B\u8d70\u8471 	LOOWNPPP
B\u91cc 	XONPLPPP
B\u98df\u3079\u3061\u3083\u3063\u305f 	UOPPLPPP
B\u98df\u5497 	VNPPMPPP
B\u997c 	MTOPPPPP
B\u9985 	VONPMPPP
B\u9999 	MPOSPPPP
B\u9e21\u7ffc ()	PRRPLPPP
B\u9ed1 	KUPPPPPP
B\ub9db 	LOMPWPPP
B\uc57c\uc2dd 	TLPPPPPP
C#0,0005 false	ZNOOMOOO
C#0.00 false	OKNOWVMO
C#0.002 false	YMNONOOO
C#0.003 false	ZMOONNOO
C#0.004 false	XMPPMOOP
C#0.02 false	TLOONTQO
C#0.03 false	YMOPOOOP
C#0.04 false	XLOPONPP
C#0/00 false	OLOOMUTR
C#0/000 false	[MNONNOO
C#0/002 false	UPPPNNPP
C#0/00size false	OMPPMTTP
C#00 false	XMNOOQOO
C#01 false	RLNNOURO
C#01size false	MMOONWTO
C#02 false	SMNNOTRO
C#02size false	MLOONVUO
C#03 false	TNNNOSQO
C#03size false	PMOOOVQO
C#04 false	UNPNPPQN
C#05 false	UNONQOPP
C#exact false	QLMNMVUP
C#unit false	OKMMLZUP
C#w0 false	NMNNLUTU
C#w0 true	PNPPVONO
C#w0size false	PMOONTSO
C#w1 false	QMNNOURO
C#w1 true	WOOOOMPO
C#w1size false	MMNONXTO
C#w2 false	QMNNNVRO
C#w2size false	MNOOOVSO
C#w3 false	PNNNPURN
C#x1 false	OMOPNSVP
C#x2 false	MOOOMOWR
C#x3 false	OOOPMPVP
Ca false	TLNNOVPN
Caexact false	QLOOMZOO
Calcohol(- false	PUMPSNOO
Calcohol-) false	OMOPWOOP
Casize false	QLOONWRO
Caunit false	SKMML\\RO
Cbean() false	NNTOSOPP
Cbean() true	QSSPJPPP
Cbean(- false	OSUONOOO
Cbean-) true	OSKPSPPP
Cbean-- false	TMNOTOOO
Cbread() false	OSOOTONO
Cbread-) false	QRSOMOOO
Ccafe() false	NYMNPOOO
Ccafe() true	UPLPOPPP
Ccafe(- false	NYNOQNNO
Ccereal() false	OTNPQOOO
Ccereal() true	NRUPLOPP
Cchatter false	gLPLQJKK
Cchatter true	\`LLPLNNO
Ccheese(- false	NTSQMOOO
Ccheese-) false	POJPYPPP
Ccured() false	OOUPOOOO
Ccured() true	VHRPQPPP
Ccured(- false	MTUONOOO
Cdetail false	ZOVNQKKL
Cdish() false	QSNOSOOO
Cdish() true	PQKPWOOO
Cdish(- false	STQNQMNN
Cdish-- false	PVLNUNNN
Cdish-- true	OONPUPPP
Cdrink() true	RSKPQPPP
Cdrink(- false	PUROONOO
Cegg() false	MRVPMOOO
Cegg() true	QRRPMPPP
Cegg(- false	PUQOPOOO
Cegg(- true	PVKPOPPP
Cegg-) false	OPLPVPPP
Cenergy false	OLNNMQUT
Cfigure false	YOONQMNN
Cfish() false	QOVNPOOO
Cfish() true	NJYQNPPP
Cfish(- false	MQXPONOO
Cfish-) false	QLUOQOOO
Cfood1 false	ZPQMSLLM
Cfood2 false	WQSMTKLL
Cfood2 true	VMQPQNNO
Cfood3 false	URUNSLLM
Cfruit() false	SOTNPOOO
Cfruit() true	P[NNKOOO
Cfruit(- false	ORPOSOOO
Cgrain() true	NJORXPPP
Cgrain(- false	PUTOLNOO
Cmeasure false	UMPMLTSO
Cmeasure true	SOPOaKFN
Cmeat() false	QLVOROOO
Cmeat() true	UJQOQPPP
Cmeat(- false	OQUOPNOO
Cmeat-- false	SPNOUNNO
Cmilk(- false	OSTONOOO
Cnut() false	PHWPTOOO
Cnut() true	OWOOMOOO
Cnut-) false	RNLOWOOO
Cother() false	NOUOOPPP
Cother() true	OVOPLPPP
Cother(- false	OYLOOOOO
Cpotato() true	P\\NNKNOO
Cpotato(- false	O[POMNOO
Cpotato(- true	PVOPLPPP
Csandwich() false	RNKOXOOO
Csandwich() true	VIRPPPPP
Csandwich(- false	NSPNTNOO
Csandwich-) false	QPVONOOO
Csandwich-- false	RMNOXNNO
Csauce() false	PTOQOOOO
Csauce() true	SSMPNPPP
Csauce(- false	ORQRQONO
Csauce-) false	OMOOWPOO
Cseller false	STPOQMNO
Cseller true	VPNOOOOO
Cshake() false	MNOOXOOO
Cshake(- false	NXLOROOO
Csnack() false	XOOONOOO
Csnack() true	J_KQNOOO
Csnack(- true	PWNPMPPP
Csnack-) true	OMLPZPPP
Csoup() false	NWKQPOOP
Csoup(- false	OTOOSNOO
Csoup-) false	RLOOUOOO
Csoup-) true	PPTPMPPP
Csoup-- false	NLMO^ONO
Cspice() false	TLTPOOOO
Cspice() true	OLXPMPPP
Csweet() false	UNPNTONN
Csweet() true	QONOVNOO
Csweet(- false	QSSNQNNN
Cunknown1 false	cNNMOLLM
Cunknown1 true	YLNOQOOO
Cunknown2 false	cMRLNKLL
Cunknown2 true	SLMQVOOO
Cunknown3 false	YURNOKLL
Cvegetable() false	PRUNNOOO
Cvegetable() true	OWPQMNOO
Cvegetable(- false	MYROONNN
Cvegetable(- true	OUNPOPPP
Cvegetable-) false	NNROUOOO
Cyogurt() false	OVQOLPPP
D#0,0005 005	ZNOOMOOO
D#0.00 0.5	NMOOL]OO
D#0.002 002	YMNONOOO
D#0.003 003	ZMOONNOO
D#0.004 004	XMPPMOOP
D#0.02 .02	TLOONTQO
D#0.03 .03	YMOPOOOP
D#0.04 .04	XLOPONPP
D#0/00 1/2	QMOPOUPO
D#0/00 1/4	MNOPRRTO
D#0/000 /10	XNNPOOOP
D#0/002 002	UPPPNNPP
D#00 000	XMNOOQOO
D#01 #01	RLNNOURO
D#01size ize	MMOONWTO
D#02 #02	SMNNOTRO
D#02size ize	MLOONVUO
D#03 #03	TNNNOSQO
D#03size ize	PMOOOVQO
D#04 #04	UNPNPPQN
D#05 #05	UNONQOPP
D#exact ctg	NMNNNTVQ
D#exact tkg	UOPPPMPO
D#exact tmg	XPPPPJOP
D#exact tml	MOOONVRO
D#exact toz	LNOONVVN
D#unit are	OOPPPQVL
D#unit ass	POPPOSPP
D#unit ate	MOPPPORU
D#unit dle	PPPPPMVN
D#unit ful	NOPPPOVN
D#unit ger	NTRPRKOP
D#unit hot	ORWPPOIO
D#unit ket	ROOPSLPP
D#unit oon	MMNOOXSN
D#unit oop	OPOPPVON
D#unit ove	PTPPPLPP
D#unit pot	TTPPPJNQ
D#unit ump	PSTPPMMP
D#w0 alf	QONNPSSO
D#w0 lit	LNRPNRJZ
D#w0 red	LONONUH^
D#w0 ree	QROPPMTN
D#w0 ter	TOOPOORN
D#w0 two	NOPPPQTO
D#w0size alf	PMOONSSO
D#w1 #w1	UMNNOSRO
D#w1size ize	MMNONXTO
D#w2 few	OOPPOTOP
D#w2 w2a	OMOOOWPO
D#w2size ize	MNOOOVSO
D#w3 #w3	PNNNPURN
D#x1 #x1	OMOPNSVP
D#x2 #x2	MOOOMOWR
D#x3 #x3	OOOPMPVP
Da a	TLNNOVPN
Daexact toz	MNPOOXOO
Dasize ize	QLOONWRO
Daunit bed	TPPPRJPP
Daunit bit	XOOPPNMO
Daunit cup	NOOOOSQQ
Daunit ful	KOOOOUTQ
Daunit ick	WPPPPMNO
Daunit ide	XPPPPJOO
Daunit ite	JOPPPVQP
Daunit nch	VPPPPMNP
Daunit ong	NWPPPKPP
Daunit oon	QNOOOWNO
Dchatter ady	FUSPSPPP
Dchatter ain	WOOPJPPP
Dchatter air	LSRPOPPP
Dchatter ame	WPOPLPPP
Dchatter ana	IUSPNPPP
Dchatter and	EVSPRPPP
Dchatter ank	VMPPNPPP
Dchatter ant	WJPPPPPP
Dchatter any	NPNNVPPP
Dchatter arm	KSPPRPPP
Dchatter art	HUQPRPPP
Dchatter as	VOOPMPPP
Dchatter at	YOROIOOO
Dchatter ave	PQQPNPPP
Dchatter awa	LQPPTPPP
Dchatter aze	LTPPPPPP
Dchatter bc	TPPPLPPP
Dchatter ctr	MTPPPPPP
Dchatter cu	LTPPPPPP
Dchatter cut	ITTPOPPP
Dchatter day	UKUOMOPP
Dchatter den	MTRPMPPP
Dchatter der	WOOPKPPP
Dchatter dog	KPPPVPPP
Dchatter ead	KRRPRPPP
Dchatter eal	IOOPXPPP
Dchatter eel	FPVQSPPP
Dchatter eft	VOOPMPPP
Dchatter ega	KUPPPPPP
Dchatter ell	HOUSPPPP
Dchatter ely	NNVPNPPP
Dchatter ery	YMNPLPPP
Dchatter ess	MOWPMPPP
Dchatter est	UKPNRPPP
Dchatter ety	ULPPPPPP
Dchatter for	YMOPMPPP
Dchatter gao	JPTPQPPP
Dchatter ght	\\KOPKPPP
Dchatter got	WKOPOPPP
Dchatter had	ZMNPLPPP
Dchatter has	VONPNPPP
Dchatter hat	TPPPMPPP
Dchatter hed	TNTPKPPP
Dchatter her	VLNPPPPP
Dchatter his	WJPPOPPP
Dchatter i	XMOONOOO
Dchatter ich	UMOPPPPP
Dchatter ide	VSLPLPPP
Dchatter ile	VPOPLPPP
Dchatter im	VNPPMPPP
Dchatter ing	WLQQMOOO
Dchatter ini	LTPPPPPP
Dchatter ink	JNPPXPPP
Dchatter isa	KUPPPPPP
Dchatter ish	ZJOPOPPP
Dchatter ist	UMPPOPPP
Dchatter it	XONOMPOP
Dchatter its	XNNPMPPP
Dchatter jju	LTPPPPPP
Dchatter kin	EOSTVPPP
Dchatter lly	WQMPLPPP
Dchatter lol	TPPPMPPP
Dchatter lso	TPNPNPPP
Dchatter lub	ISPPTPPP
Dchatter mal	JQTPPPPP
Dchatter mbo	FSOPXPPP
Dchatter me	WKPPOPPP
Dchatter mer	JSTPPPPP
Dchatter mul	IXOPOPPP
Dchatter mum	VLPPOPPP
Dchatter my	XLQONOOO
Dchatter nch	UKOPROPP
Dchatter nju	KQTPQPPP
Dchatter nty	YLOPNPPP
Dchatter off	UOPPMPPP
Dchatter ola	LTPPPPPP
Dchatter old	GVQPRPPP
Dchatter ome	^KMOLOPP
Dchatter ond	TLPPRPPP
Dchatter one	JQTROPPP
Dchatter ong	ITQPRPPP
Dchatter oon	UNOPOPPP
Dchatter oop	ZOOPGPPP
Dchatter ore	WKSPKPPP
Dchatter ous	VKPPPPPP
Dchatter out	[MMPLPPP
Dchatter pan	GTRPSPPP
Dchatter pod	LKSPUPPP
Dchatter ppy	MTPPOPPP
Dchatter rgy	GRQPVPPP
Dchatter rom	SNQPOPPP
Dchatter rst	WLPPMPPP
Dchatter sed	VPNPMPPP
Dchatter sta	IOYPOPPP
Dchatter ted	WJPPOPPP
Dchatter ter	ZONPKPOP
Dchatter tly	QORPOPPP
Dchatter to	VONPNPPP
Dchatter too	XNOPMPPP
Dchatter uch	UNNPOPPP
Dchatter ugh	VONPMPPP
Dchatter uh	UNOPOPPP
Dchatter um	VNOPOPPP
Dchatter up	NONPVPPP
Dchatter ust	VQNPNPPP
Dchatter ute	JUPPRPPP
Dchatter ver	XQMPJPPP
Dchatter was	YNOPKPPP
Dchatter we	VNPPLPPP
Dchatter yle	KOOPWPPP
Dchatter ype	IPOPXPPP
Dchatter() ore	VSNOPMOO
Dchatter() pak	MVOOOPOO
Dchatter(- air	NVOPNOPP
Dchatter(- day	UJSPNPPP
Dchatter(- eal	UMOPPPPP
Dchatter(- ing	MQNQVNOO
Dchatter(- irl	TLPPPPPP
Dchatter(- ner	LYOPMPPP
Dchatter(- ome	MWPPLPPP
Dchatter(- ong	MSTONOOO
Dchatter(- tel	SMPPPPPP
Ddetail .5%	YPHPOPPP
Ddetail 1%	MQLPWPPP
Ddetail 2%	MOLPXPPP
Ddetail 20%	UMOPOPPP
Ddetail 3%	UNPPMPPP
Ddetail 30%	RMUPLPPP
Ddetail aby	XMMPOPPP
Ddetail ack	IPVPQPPP
Ddetail ade	UOKPRPPP
Ddetail ain	MVSPMOPP
Ddetail aky	UIRPPPPP
Ddetail alt	OQJPXPPP
Ddetail amy	SLPPQPPP
Ddetail ant	SRJOSPPP
Ddetail arm	VPMPNPPP
Ddetail can	NTLPRPPP
Ddetail ced	NSTRKOOO
Ddetail ded	MWTPIPPP
Ddetail den	VIOQQPPP
Ddetail dry	MRQOQPPP
Ddetail eed	RSOPMPPP
Ddetail ein	ULKPUPPP
Ddetail ero	ORLPTPPP
Ddetail ery	ZJLPQPPP
Ddetail ese	NXKPPPPP
Ddetail ess	IOM[QPPP
Ddetail ewy	TJSPPPPP
Ddetail fat	JPKQ\\OOO
Ddetail ffy	XIPPPPPP
Ddetail gan	HSSPRPPP
Ddetail gar	JO[ONPPP
Ddetail ght	QNMOUPPP
Ddetail hed	MUVOIPPP
Ddetail ian	MRMPUPPP
Ddetail ied	PUROLOPP
Ddetail iet	OSJPUPPP
Ddetail ild	MOSPRPPP
Ddetail ill	\\MLPMPPP
Ddetail ine	MSSPMPPP
Ddetail ing	YHKPTPPP
Ddetail ipe	TLQPPPPP
Ddetail iry	NPMPUPPP
Ddetail ite	KQUPQPPP
Ddetail ked	SRUOLOOO
Ddetail led	OTWOJOOO
Ddetail lky	WJPPPPPP
Ddetail lla	MNVPQPPP
Ddetail med	LUTOMPPP
Ddetail nal	LOQPTPPP
Ddetail ned	KRUPOPOP
Ddetail ngy	WKOPOPPP
Ddetail nky	SLUPLPPP
Ddetail oey	TLPPPPPP
Ddetail oky	TISPPPPP
Ddetail old	UNQPMPPP
Ddetail ome	VJPPPPPP
Ddetail ood	ORJPUPPP
Ddetail ort	VKMPRPPP
Ddetail own	MPUPOPPP
Ddetail ped	SUMPMPPP
Ddetail raw	LSVPMOPP
Ddetail ree	MOOTSPPP
Ddetail sed	WQQOIPPP
Ddetail sic	TKOPRPPP
Ddetail ted	MTVOMOOO
Ddetail thy	WJPPPPPP
Ddetail tra	]LKOPOOO
Ddetail ved	QQVPIPPP
Ddetail ver	]JKPOPPP
Ddetail wed	SSKPPPPP
Ddetail xed	XNNPMPPP
Ddetail zen	MUQOPOOO
Ddetail() ain	LPUORPOO
Ddetail() caf	MQQOUOOO
Ddetail() chy	TROPMOPP
Ddetail() der	WMMPPOPP
Ddetail() een	POSOTNOO
Ddetail() eet	VOUOJOOO
Ddetail(- 2%	PRSPLPPP
Ddetail(- can	OUMPOPPP
Ddetail(- den	OTRPLPPP
Ddetail(- dry	PSLPRPPP
Ddetail(- ean	OWMPNPPP
Ddetail(- ein	NTOOQOOP
Ddetail(- ese	RQOPOPPP
Ddetail(- ght	PULOROPP
Ddetail(- hed	QUOPMPPP
Ddetail(- ian	PULPPPPP
Ddetail(- iry	PNLPWPPP
Ddetail(- led	PTROMOOO
Ddetail(- oft	LNXPOPPP
Ddetail(- red	NNSPROOO
Ddetail(- spy	OJVPQPPP
Ddetail-- ced	PRLPUOPP
Denergy rgy	OLNNMQUT
Dfigure ure	YOONQMNN
Dfood() aco	SLKPWPPP
Dfood() ady	UKPPPPPP
Dfood() age	PMRPRPPP
Dfood() agu	PNLPWPPP
Dfood() ait	MTPPOPPP
Dfood() aji	NJQPWPPP
Dfood() aju	VNLPPPPP
Dfood() ake	POLOXPOP
Dfood() aki	JVSPNPPP
Dfood() alt	UNKQQPPP
Dfood() ame	OUNPOPPP
Dfood() ami	LVRPLPPP
Dfood() ang	MQUPMPPP
Dfood() ano	MXNPMPPP
Dfood() apa	TJRPQPPP
Dfood() ard	SOQQLPPP
Dfood() ari	M[NPKPPP
Dfood() ash	OTMPQPPP
Dfood() asi	QWLPLPPP
Dfood() ass	KTVPLPPP
Dfood() ast	OTMORPPP
Dfood() ata	LSMPTPPP
Dfood() ate	RNROOPPP
Dfood() ati	LXOPMPPP
Dfood() ava	IRPPUPPP
Dfood() avy	RLLRUPPP
Dfood() aya	LUQPOPPP
Dfood() bab	TMOPPPPP
Dfood() bap	PYMPIPPP
Dfood() bba	XIPPPPPP
Dfood() bby	UKPPPPPP
Dfood() bel	OVNPMPPP
Dfood() ble	OJQOXPPP
Dfood() bun	QKQOSPPP
Dfood() bzi	RKNPVPPP
Dfood() cab	XKNPOPPP
Dfood() can	OUOPMPPP
Dfood() chy	SQKPPPPP
Dfood() coa	SKSPOPPP
Dfood() cob	TLOPPPPP
Dfood() dal	QXPPHOPP
Dfood() dil	PUNPMPPP
Dfood() dip	VIMPTPPP
Dfood() dum	PNTPNPPP
Dfood() eal	TLNOTPPP
Dfood() eam	QKQQSPPP
Dfood() eat	NPTPOPPP
Dfood() eef	NNROSPPP
Dfood() eek	OKSPSPPP
Dfood() eno	NLRSQPPP
Dfood() eok	NQUPLPPP
Dfood() epe	LQQORPPP
Dfood() erb	SIQPSPPP
Dfood() ery	MUPPOPPP
Dfood() ese	PONQUOOO
Dfood() eta	OTMPQPPP
Dfood() eur	PQLPSPPP
Dfood() fee	UPTNJPPP
Dfood() fin	QOMPSPPP
Dfood() fta	PLTPPPPP
Dfood() gar	QKOQUPPP
Dfood() gee	NNPPTPPP
Dfood() gim	PXNPJPPP
Dfood() gur	OYQPHPPP
Dfood() gus	NXNPLPPP
Dfood() haa	MVLPPPPP
Dfood() hae	NUPPNPPP
Dfood() han	PWKPNPPP
Dfood() hee	OUTPIPPP
Dfood() her	YJLPQPPP
Dfood() hio	OQUPKPPP
Dfood() ian	JQQPUPPP
Dfood() ice	RRKRQOOO
Dfood() ich	QPMOTPPP
Dfood() ige	PUPPLPPP
Dfood() iki	NZNPJPPP
Dfood() ila	QPSOMPPP
Dfood() ine	XOJOROPP
Dfood() ing	WJLPUPOP
Dfood() ion	RGTQSPPP
Dfood() ira	PVOPKPPP
Dfood() ire	PMSPPPPP
Dfood() iro	SQQPKPPP
Dfood() iru	PWOPJPPP
Dfood() ish	WJQPPPPP
Dfood() iss	RMPPRPPP
Dfood() ite	OZPPHPPP
Dfood() jin	OXLPMPPP
Dfood() juk	RRMPOPPP
Dfood() ket	PNUPMPPP
Dfood() kko	NVOPNPPP
Dfood() lad	NPKOYPPP
Dfood() law	OUKPQPPP
Dfood() lbi	TSKPPPPP
Dfood() leh	OUOPNPPP
Dfood() ley	NQTPOPPP
Dfood() lka	MWMOPPPP
Dfood() lla	MNVPQPPP
Dfood() lna	SULPLPPP
Dfood() lon	QRRPLPPP
Dfood() loo	QJSPRPPP
Dfood() low	MSRRLPPP
Dfood() mel	OKYPMPPP
Dfood() men	SKSPPPPP
Dfood() mus	MWOPNPPP
Dfood() nce	SMRNQPPP
Dfood() ndi	PWKPNPPP
Dfood() ndy	TKOPSPPP
Dfood() neh	PUMPOPPP
Dfood() ney	PWNPLPPP
Dfood() nko	MM\\PLPPP
Dfood() noa	NUQOMPPP
Dfood() nta	MZKPNPPP
Dfood() nty	VLNPPPPP
Dfood() oat	OKWPPPPP
Dfood() oda	QKOOUPPP
Dfood() off	LRTPOPPP
Dfood() ofu	QJTORPPP
Dfood() ogi	MTRPMPPP
Dfood() oil	PMNQUPPP
Dfood() oki	PNSPOPPP
Dfood() oky	TPKNSPPP
Dfood() ole	LUQOOPPP
Dfood() oli	LXOPNPPP
Dfood() oll	VJMPTPPP
Dfood() ona	PUSPIPPP
Dfood() one	LPTORPPP
Dfood() oni	OKSOVPPP
Dfood() ori	NYNPLPPP
Dfood() ork	MLXPQPPP
Dfood() oro	VKPPOPPP
Dfood() ort	TLPPPPPP
Dfood() oth	NLPRTPPP
Dfood() oti	PSPPMPPP
Dfood() oup	TLLQTPPP
Dfood() ous	MVOPOPPP
Dfood() out	QJUPQPPP
Dfood() ovy	NQOSOPPP
Dfood() owl	UMNPPPPP
Dfood() own	QUKOPPPP
Dfood() pat	PWOPLPPP
Dfood() peh	PMVPNPPP
Dfood() per	TLOPSPPP
Dfood() pia	MVMPPPPP
Dfood() pie	TLMOTPPP
Dfood() pop	QMNPTPPP
Dfood() ran	PVMPMPPP
Dfood() rel	OPUPLPPP
Dfood() ria	MTPPPPPP
Dfood() rib	RKTOOPPP
Dfood() ric	RLVPLPPP
Dfood() rim	PVJPPPPP
Dfood() rin	OTUPIPPP
Dfood() rry	QRQOPOOO
Dfood() rye	QLPPSPPP
Dfood() sam	PPUPKPPP
Dfood() soy	ONUPOPPP
Dfood() sso	NOUPOPPP
Dfood() sty	WHNPSPPP
Dfood() sub	QIRPUPPP
Dfood() tah	OUNPOPPP
Dfood() tan	OWLPNPPP
Dfood() tea	UNNOQPPP
Dfood() thy	MPOPUPPP
Dfood() ton	OGUSTPPP
Dfood() tou	PXNPKPPP
Dfood() tro	LNOTSPPP
Dfood() try	OMPOUPPP
Dfood() tsu	UNLPQPPP
Dfood() tta	JRQPTPPP
Dfood() tte	NSKOWOPP
Dfood() tto	HXQPPPPP
Dfood() tty	TNKPTPPP
Dfood() tzo	OOUPNPPP
Dfood() uce	QNOPSOOP
Dfood() uck	SNKQSPPP
Dfood() uit	RNRNQPPP
Dfood() uji	NVOONPPP
Dfood() uma	OVMPNPPP
Dfood() ume	OKWPOPPP
Dfood() umi	LUSOOPPP
Dfood() urg	TNKPSPPP
Dfood() ush	OQLPTPPP
Dfood() wal	NUOPNPPP
Dfood() wer	TLQPOPPP
Dfood() yam	NMQPTPPP
Dfood() yur	PTPPMPPP
Dfood() \u51bb\u67e0\u8336	PVMPMPPP
Dfood() \u5634\u8fb9\u8089	PUNPMPPP
Dfood() \u5927\u9984\u9968	PKPPUPPP
Dfood() \u5c0f\u7c73\u7ca5	PTPPLPPP
Dfood() \u5c0f\u9f99\u867e	WLPPMPPP
Dfood() \u62cc\u996d	PUPPKPPP
Dfood() \u6930\u679c	OTMPOPPP
Dfood() \u70eb\u9752\u83dc	PULPOPPP
Dfood() \u73cd\u73e0	PTLPQPPP
Dfood() \u7ea2\u70e7\u8089	NRSPMPPP
Dfood() \u8089\u677e	OSRPLPPP
Dfood() \u86cb\u82b1\u6c64	PWPPIPPP
Dfood() \u9e21\u7ffc	PRRPLPPP
Dfood(- 196	PLNSSPPP
Dfood(- 5	VKOPPPPP
Dfood(- ach	SNLPSPPP
Dfood(- ala	NXQPJPPP
Dfood(- alf	TMPPOPPP
Dfood(- all	NWOPMPPP
Dfood(- alo	OLUPPPPP
Dfood(- ana	VKOPQPPP
Dfood(- ang	PSOPNPPP
Dfood(- ara	PVKPOPPP
Dfood(- ari	PVNPLPPP
Dfood(- ato	OOTOROOO
Dfood(- ava	PMQPRPPP
Dfood(- bal	PTKPQPPP
Dfood(- ber	OQLPUPPP
Dfood(- ble	MTMPRPPP
Dfood(- con	TNNPPPPP
Dfood(- dle	PLOPUPPP
Dfood(- dog	PKOPVPPP
Dfood(- eal	OSNPQPPP
Dfood(- eek	OUPPLPPP
Dfood(- emi	PMUPNPPP
Dfood(- era	PWKPNPPP
Dfood(- ery	QJQPSPPP
Dfood(- ese	MVLPRPPP
Dfood(- ger	QJWPOPPP
Dfood(- hai	PMUPOPPP
Dfood(- hip	OYKPNPPP
Dfood(- ice	RITPRPPP
Dfood(- ilk	QISPTPPP
Dfood(- ime	PWNPLPPP
Dfood(- imp	OXOPLPPP
Dfood(- int	OTQPLPPP
Dfood(- ish	OUOPOPPP
Dfood(- iso	OVOPMPPP
Dfood(- jr	PTOPNPPP
Dfood(- ket	OMPPUPPP
Dfood(- kka	PNTPMPPP
Dfood(- lce	PNUPMPPP
Dfood(- loe	PULPPPPP
Dfood(- loo	OXLPMPPP
Dfood(- mum	PUOPMPPP
Dfood(- ndi	OWMPNPPP
Dfood(- ney	QMLPWPPP
Dfood(- ngo	PWMPNPPP
Dfood(- noa	OOOPTPPP
Dfood(- ood	PKUPQPPP
Dfood(- oom	QKPPVPPP
Dfood(- opi	PVMPMPPP
Dfood(- ous	PJTPRPPP
Dfood(- pea	TGQPTPPP
Dfood(- ran	OWMPNPPP
Dfood(- rry	NPXOLPPP
Dfood(- rye	PWOPKPPP
Dfood(- sea	OIPPXPPP
Dfood(- tar	PVLPNPPP
Dfood(- tea	MUNPPPPP
Dfood(- teh	PULPPPPP
Dfood(- ter	ONTPPPPP
Dfood(- uff	PLUPOPPP
Dfood(- ura	UHSPPPPP
Dfood(- urt	PGVPUPPP
Dfood(- wan	PXLPLPPP
Dfood(- wer	PRMPQPPP
Dfood(- zi	VLOPOPPP
Dfood-) alf	PNNPTPPP
Dfood-) ang	PNKPWPPP
Dfood-) bal	PVPPJPPP
Dfood-) ble	PTRPJPPP
Dfood-) bun	KPSVLPPP
Dfood-) cob	ONOPUPPP
Dfood-) dal	OKLPZPPP
Dfood-) dle	NRVPLPPP
Dfood-) dry	PPZPFPPP
Dfood-) ebi	PTPPLPPP
Dfood-) egg	OVKPQPPP
Dfood-) ice	PXPPJPPP
Dfood-) ilk	PVQPKPPP
Dfood-) ing	ONIP[PPP
Dfood-) ken	PQSPMPPP
Dfood-) lad	NUUPHPPP
Dfood-) lla	OOKPWPPP
Dfood-) mee	POMPUPPP
Dfood-) ned	RNVPJPPP
Dfood-) ofu	PNKPYPPP
Dfood-) ole	ONNPVPPP
Dfood-) owl	RMKPXOPP
Dfood-) pea	OOMPUPPP
Dfood-) pok	POKPVPPP
Dfood-) rry	PKNPXOPP
Dfood-) tea	OWOPLPPP
Dfood-) ton	PPSPMPPP
Dfood-) una	PMOPTPPP
Dfood-) yam	PKOPVPPP
Dfood-- ant	PMMPXPPP
Dfood-- ean	PPPPQPPP
Dfood-- una	PUSPHPPP
Dfood-- yam	PYPPGPPP
Dfood1 ack	WOOONOOO
Dfood1 ady	MWOPNPPP
Dfood1 air	VMPPNPPP
Dfood1 are	OMWPNPPP
Dfood1 ase	UPMPQPPP
Dfood1 azy	MRUPMPPP
Dfood1 ced	TPPPMPPP
Dfood1 eck	LONPWPPP
Dfood1 eep	SKPPRPPP
Dfood1 ely	WPNPLPPP
Dfood1 eye	VMPPOOPP
Dfood1 ght	VMOPOPPP
Dfood1 ide	NPUPOPPP
Dfood1 ilt	UPOPMPPP
Dfood1 ine	VNOPNPPP
Dfood1 int	VKPPOPPP
Dfood1 ion	KSOPTPPP
Dfood1 ken	KSVPMPPP
Dfood1 key	OPUPMPPP
Dfood1 led	TPPPMPPP
Dfood1 lly	LOOPVPPP
Dfood1 low	WQNPLOPP
Dfood1 lue	KTUONPPP
Dfood1 mix	OOOPTPOP
Dfood1 nch	LTRPOPPP
Dfood1 oat	WMOPNPPP
Dfood1 ool	VLPPOPPP
Dfood1 oot	JRQPTPPP
Dfood1 per	VKPPOPPP
Dfood1 ree	MMOPXPPP
Dfood1 saw	UKPPPPPP
Dfood1 sed	LOOPVPPP
Dfood1 set	PNOPTPPP
Dfood1 sun	VLRPNPPP
Dfood1 tor	MTPPPPPP
Dfood1 une	KWPPNPPP
Dfood1 ure	PVOPMPPP
Dfood2 ach	TPPPMPPP
Dfood2 ade	KXPPMPPP
Dfood2 ail	UNTPIPPP
Dfood2 ala	LTPPPPPP
Dfood2 alo	MTQPOPPP
Dfood2 ank	TMNPQPPP
Dfood2 ant	ONUPOPPP
Dfood2 ard	NPUQMPPP
Dfood2 art	VKOPQPPP
Dfood2 ast	LNUPQPPP
Dfood2 ate	ULPPPPPP
Dfood2 ath	XOMPMPPP
Dfood2 aut	KXQPMPPP
Dfood2 bon	QMMPUPPP
Dfood2 boo	PRRPMPPP
Dfood2 con	VPNPLPPP
Dfood2 dai	WONPLPPP
Dfood2 der	MPPPUPOP
Dfood2 ead	IWPPPPPP
Dfood2 eal	HUVPNPPP
Dfood2 eat	JOPO[OOO
Dfood2 eel	NMVPOPPP
Dfood2 ent	VOLPOPPP
Dfood2 erd	NNWPNPPP
Dfood2 fer	LTQPPPPP
Dfood2 gat	PPUPKPPP
Dfood2 ged	KUNPSPPP
Dfood2 gel	IWPPPPPP
Dfood2 ger	MTOPPPPP
Dfood2 hef	TOOPNPPP
Dfood2 her	WMOPMPPP
Dfood2 hiz	MPVPNPPP
Dfood2 ick	TOOPOPPP
Dfood2 ied	LVOPOPPP
Dfood2 igh	JPWOQPPP
Dfood2 ike	OPTPMPPP
Dfood2 ilk	KXRPKPPP
Dfood2 ing	]JMPNPPP
Dfood2 ion	JVOPQPPP
Dfood2 ish	KXPPNPPP
Dfood2 ium	QNJPWPPP
Dfood2 ked	UTNPJPPP
Dfood2 ket	RLNPVPPP
Dfood2 kle	NUNPOPPP
Dfood2 led	OSQPMPPP
Dfood2 let	OMLPYPPP
Dfood2 nch	KTNPTPPP
Dfood2 nel	MMSPTPPP
Dfood2 nge	QMVPMPPP
Dfood2 nip	RJVPOPPP
Dfood2 non	POMPUPPP
Dfood2 nse	VKOPPPPP
Dfood2 nut	KTRPOPPP
Dfood2 ock	SLOPSPPP
Dfood2 oke	MRTPNPPP
Dfood2 ole	PMNPUPPP
Dfood2 oll	LTPPPPPP
Dfood2 ool	ZJNPOPPP
Dfood2 ort	UOPPMPPP
Dfood2 oss	POUPMPPP
Dfood2 ost	IXOPQPPP
Dfood2 oud	VKPPPPPP
Dfood2 pig	JQTQOPPP
Dfood2 ray	SKOPSPPP
Dfood2 red	^NNPHPPP
Dfood2 ree	NNMPWPPP
Dfood2 rnt	UQLPOPPP
Dfood2 son	HVSPPPPP
Dfood2 ste	NOMPWPPP
Dfood2 tch	OQTPKPPP
Dfood2 ted	TLTPMPPP
Dfood2 tel	UKPPPPPP
Dfood2 ter	QOLPVPPP
Dfood2 tir	WPNPKPPP
Dfood2 tty	WKOPPOPP
Dfood2 uby	UNNPOPPP
Dfood2 umb	NOQNUPPP
Dfood2 ump	LOVPOPPP
Dfood2 ure	MNMPYPPP
Dfood2 ust	MOOTRPPP
Dfood2 ver	QOSRLPPP
Dfood2 yer	ZOLPLPPP
Dfood3 abe	ONNPUPPP
Dfood3 ade	LPLPXPPP
Dfood3 aga	NSSPLPPP
Dfood3 agi	LPTPPPPP
Dfood3 ago	MPWRKPPP
Dfood3 ake	OQNPSPPP
Dfood3 aki	LSOPRPPP
Dfood3 ako	NUPPMPPP
Dfood3 ala	NLUPSPPP
Dfood3 ama	LTQPPPPP
Dfood3 ana	JPTPTPPP
Dfood3 ank	OONPUPPP
Dfood3 are	MURPMPPP
Dfood3 ari	PONPSPPP
Dfood3 ata	OURPKPPP
Dfood3 b	XKNPPPPP
Dfood3 boy	VLOPOPPP
Dfood3 bra	OPTPMPPP
Dfood3 can	SKTPOPPP
Dfood3 cat	LRVPLPPP
Dfood3 d	WKOPOPPP
Dfood3 dan	MOVPOPPP
Dfood3 day	XKNPOPPP
Dfood3 din	LTPPQPPP
Dfood3 dr	WIPPPPPP
Dfood3 eek	JMXPQPPP
Dfood3 eep	PVMPMPPP
Dfood3 egi	LQUPNPPP
Dfood3 eme	NKPPWPPP
Dfood3 era	UOMPPPPP
Dfood3 f	ULPPPPPP
Dfood3 gia	UOMPOPPP
Dfood3 hoi	NUNPOPPP
Dfood3 ian	RSMPNPPP
Dfood3 iao	WMNPOPPP
Dfood3 ict	UKOPPPPP
Dfood3 ind	LSSPNPPP
Dfood3 ine	LQRPQPPP
Dfood3 ing	NMLPXPPP
Dfood3 ise	OVNQLPPP
Dfood3 ish	FTUPRPPP
Dfood3 ite	OZLPJPPP
Dfood3 ito	NNVQMPPP
Dfood3 jo	UONPOPPP
Dfood3 kat	WOLPNPPP
Dfood3 ked	OONPTPPP
Dfood3 kon	NNXPLPPP
Dfood3 kum	MSTPMPPP
Dfood3 lce	OOLPVPPP
Dfood3 lil	TLPPPPPP
Dfood3 lla	NSTPLPPP
Dfood3 lle	KYNPOPPP
Dfood3 lou	PPMPSPPP
Dfood3 m	[NMPJPPP
Dfood3 mei	WONPMPPP
Dfood3 mme	NWNPNPPP
Dfood3 mon	TLPPPPPP
Dfood3 mr	VKPPPPPP
Dfood3 mrs	VKOPPPPP
Dfood3 nna	UNOPPPPP
Dfood3 nne	UMOPOPPP
Dfood3 nog	JWPPPPPP
Dfood3 nos	VLOPPPPP
Dfood3 nse	VKPPPPPP
Dfood3 oco	WJLPTPPP
Dfood3 oji	PPVPKPPP
Dfood3 one	MMQPVPPP
Dfood3 ous	OOVPMPPP
Dfood3 p	VLOPPPPP
Dfood3 rah	PPMPTPPP
Dfood3 ret	NRTPMPPP
Dfood3 ron	NNVPNPPP
Dfood3 rte	ONTPPPPP
Dfood3 rto	OPNPUPPP
Dfood3 san	TMNPRPPP
Dfood3 sar	RMUPMPPP
Dfood3 shi	OPMPUPPP
Dfood3 ssy	VPLPNPPP
Dfood3 st	TMNPQPPP
Dfood3 su	LVNPPPPP
Dfood3 t	WKOPOPPP
Dfood3 tit	PVPPKPPP
Dfood3 tra	NNLPXPPP
Dfood3 uni	VLNPPPPP
Dfood3 uya	ULOPPPPP
Dfood3 wan	KQVPNPPP
Dfood3 wth	VNNPMPPP
Dfood3 \u83dc	LRPPTPPP
Dmeasure all	LPOOKRUS
Dmeasure ash	PROPLTOP
Dmeasure ass	NROPMTPP
Dmeasure ate	PPOPUONQ
Dmeasure bag	QNNPKTTO
Dmeasure bar	QTOPWKJP
Dmeasure bed	XOOPONNO
Dmeasure big	TNPPOKUP
Dmeasure bit	UNNQQPMO
Dmeasure ble	VNPPOMPO
Dmeasure box	OQOPURLO
Dmeasure can	TMOPNRQO
Dmeasure der	YPOPNLNQ
Dmeasure ead	POPPVNNP
Dmeasure eaf	PTSPQMLO
Dmeasure eet	MTOPSOPP
Dmeasure ful	OOOPKWQP
Dmeasure hin	RQUPRJMO
Dmeasure hot	QOOPVNMO
Dmeasure ice	JMOPTSTO
Dmeasure ick	TRUORKKO
Dmeasure ide	XNNONOOP
Dmeasure ing	PMOPUQPO
Dmeasure ini	JTVPKNSO
Dmeasure iny	VOOPMOPP
Dmeasure ion	LOPPPQTP
Dmeasure ium	NPRPLRSO
Dmeasure l	UNOPKPTO
Dmeasure lar	MSUPKMSP
Dmeasure let	MPTPTOMP
Dmeasure mbo	NTSPQJPP
Dmeasure nch	OQNPNNWO
Dmeasure nde	MOOPMTUP
Dmeasure ner	TNOPLUNP
Dmeasure nti	NNOPMUSP
Dmeasure oaf	OPPPUOMP
Dmeasure ole	PRSOQKQO
Dmeasure oon	QONPLXOO
Dmeasure oop	MOOPOSTP
Dmeasure ove	MPXPMOOP
Dmeasure ped	XPPPMPLP
Dmeasure pot	ONNPTROO
Dmeasure rge	KSPPLPRS
Dmeasure rip	RONPTQNO
Dmeasure rop	PPPPUONP
Dmeasure tem	POOPQTMP
Dmeasure tle	UMNOMSRO
Dmeasure ube	UPOPROLO
Dmeasure uch	TOOPVMKP
Dmeasure unk	TPOPRNMP
Dmeasure vel	SOVPPLMP
Dmeasure() kle	MSTOOPOO
Dmeasure() owl	OMNOSRRP
Dmeasure() wer	UPPPMPOP
Dmeasure(- cup	KYNPPOPP
Dmeasure(- ide	OUMPPPPP
Dmeasure(- ini	OVJOSOOO
Dmeasure(- pot	MSSPNPPP
Dmeasure(- tle	NMTOROOO
Dmilk-) ilk	ONOOWOOO
Dseller amy	VMOPOPPP
Dseller ley	TLPPPPPP
Dseller ndi	LVPPOPPP
Dseller tco	UKPPPPPP
Dseller tle	PLSPSOPP
Dseller(- ood	UJPPQPPP
Dunknown1 aid	WOPPKPPP
Dunknown1 awn	KVPPPPPP
Dunknown1 ent	QMPPSPPP
Dunknown1 ess	LTPPPPPP
Dunknown1 ide	WOOPLPPP
Dunknown1 ing	\\MOPKNOP
Dunknown1 ion	IRPPUPPP
Dunknown1 no	UPQOOOOO
Dunknown1 old	UOOPMPPP
Dunknown1 oss	UPPPLPPP
Dunknown1 ote	TOPPMPPP
Dunknown1 per	LTPPPPPP
Dunknown1 rch	MPPPTPPP
Dunknown1 ual	UKPPPPPP
Dunknown1 ure	MPPPSPPP
Dunknown1 ute	SPPPMPPP
Dunknown2 ack	MPPPTPPP
Dunknown2 ade	LTPPQPPP
Dunknown2 ale	KPUPPPPP
Dunknown2 ate	VLOPPPPP
Dunknown2 bra	LUPPPPPP
Dunknown2 cox	LRSPPPPP
Dunknown2 cus	LSPPRPPP
Dunknown2 ded	YOMPMPPP
Dunknown2 der	VJPPPPPP
Dunknown2 dle	YKOPMPPP
Dunknown2 eat	UOSPJOPP
Dunknown2 efy	LTPPPPPP
Dunknown2 ely	LRTPOPPP
Dunknown2 ent	XONPMPPP
Dunknown2 ged	OSQPOOPP
Dunknown2 ght	XOOPLPPP
Dunknown2 hed	\\MNPJPPP
Dunknown2 ial	LTPPPPPP
Dunknown2 igh	LPPPTPPP
Dunknown2 ing	YPPOLOOO
Dunknown2 ity	KVPPPPPP
Dunknown2 led	XNLPPOOP
Dunknown2 let	KPPPUPPP
Dunknown2 lly	LVOPPPPP
Dunknown2 mel	JVPPPPPP
Dunknown2 ned	SMTONOOO
Dunknown2 nus	YONPKPPP
Dunknown2 oly	MNUPPPPP
Dunknown2 ped	UPQPKPPP
Dunknown2 sed	TORPKPPP
Dunknown2 sly	UMOPPPPP
Dunknown2 tly	NMUPPPPP
Dunknown2 urf	HSPPUPPP
Dunknown2 ver	LQUPNPPP
Dunknown2 wow	LSPPQPPP
Dunknown2 zed	VPOPKPPP
Dunknown3 aca	NMVPPPPP
Dunknown3 ado	KPPPUPPP
Dunknown3 aka	YNNPJPPP
Dunknown3 ama	IUSPPPPP
Dunknown3 and	MLXPPPPP
Dunknown3 ang	LOWPNPPP
Dunknown3 ara	JVPPPPPP
Dunknown3 ard	ULPPPPPP
Dunknown3 ase	LMOPXPPP
Dunknown3 ash	VLOPPPPP
Dunknown3 ast	VJPPPPPP
Dunknown3 ata	KTMPTPPP
Dunknown3 ate	UMQPNPPP
Dunknown3 aut	NLXPNPPP
Dunknown3 ave	WNOOMOPP
Dunknown3 aya	WLOPNPPP
Dunknown3 bed	UQOPKPPP
Dunknown3 bja	NMUPPPPP
Dunknown3 cai	IWPPPPPP
Dunknown3 cep	SMPPPPPP
Dunknown3 chi	JXPPNPPP
Dunknown3 cik	LWOPNPPP
Dunknown3 dam	RPPPNPPP
Dunknown3 dgy	SMPPPPPP
Dunknown3 dnt	\\KNPLPPP
Dunknown3 duk	MSPPPPPP
Dunknown3 eld	VOOPLPPP
Dunknown3 ena	SMPPPPPP
Dunknown3 ent	VLOPOPPP
Dunknown3 ess	XJOPOPPP
Dunknown3 fel	HYPPOPPP
Dunknown3 fen	UNMPPPPP
Dunknown3 frm	VNMPNPPP
Dunknown3 ful	WIPPPPPP
Dunknown3 gly	ULPPPPPP
Dunknown3 han	IUPPRPPP
Dunknown3 hen	LOPPUPPP
Dunknown3 hta	ULPPPPPP
Dunknown3 hur	UKPPPPPP
Dunknown3 ibe	NOLPWPPP
Dunknown3 ica	JTPPRPPP
Dunknown3 ich	HTPPUPPP
Dunknown3 ido	JYOPPPPP
Dunknown3 ie	UNOPNPPP
Dunknown3 imo	LSSPOPPP
Dunknown3 inc	TOOPNPPP
Dunknown3 ine	UMOPPPPP
Dunknown3 ing	WPMPMPPP
Dunknown3 ino	KUPPPPPP
Dunknown3 ise	NTQPNPPP
Dunknown3 iso	JTSPOPPP
Dunknown3 ita	KUOPQPPP
Dunknown3 ito	IXPPPPPP
Dunknown3 jan	TNNPPPPP
Dunknown3 kgo	NNTPPPPP
Dunknown3 kin	UKPPPPPP
Dunknown3 kit	PNOPTPPP
Dunknown3 km	TOOPNPPP
Dunknown3 lpi	MTPPPPPP
Dunknown3 mad	TLPPPPPP
Dunknown3 med	ULOPPPPP
Dunknown3 msw	MSPPPPPP
Dunknown3 nah	UMOPPPPP
Dunknown3 ncl	WOOPLPPP
Dunknown3 ndo	OUMPOPPP
Dunknown3 nt	UOMPOPPP
Dunknown3 ofu	KVPPPPPP
Dunknown3 oga	MTPPOPPP
Dunknown3 oko	NNUPNPPP
Dunknown3 ole	KPVPPPPP
Dunknown3 ong	KUOPRPPP
Dunknown3 ood	ULOPQPPP
Dunknown3 ory	WIPPPPPP
Dunknown3 osa	MVPPNPPP
Dunknown3 oux	LOUPPPPP
Dunknown3 own	XNLPNPPP
Dunknown3 owy	WKPPOPPP
Dunknown3 pms	VLPPOPPP
Dunknown3 pot	LUPPPPPP
Dunknown3 ppa	YIOPPPPP
Dunknown3 rba	JTRPPPPP
Dunknown3 rby	ULPPPPPP
Dunknown3 rke	LTPPPPPP
Dunknown3 rm	UONPNPPP
Dunknown3 rof	TLPPPPPP
Dunknown3 rs	VKPPPPPP
Dunknown3 s	VMPPNPPP
Dunknown3 shi	JTSPOPPP
Dunknown3 tel	OTRPKPPP
Dunknown3 ten	MNWPOPPP
Dunknown3 tik	KQPPTPPP
Dunknown3 tok	RPOPPPPP
Dunknown3 ton	ULOPPPPP
Dunknown3 top	YKPPLPPP
Dunknown3 uad	LPSPQPPP
Dunknown3 uke	JYOPOPPP
Dunknown3 ver	ULPPPPPP
Dunknown3 wfh	UNNPOPPP
Dunknown3 wiv	UNOPNPPP
Dunknown3 xou	KUOPPPPP
Dunknown3 y	VPLPNPPP
Dunknown3 zme	NUOPNPPP
Dunknown3 \u3083\u3063\u305f	UOPPLPPP
Dunknown3 \u4e0a\u73ed\u6478	TLPPPPPP
Dunknown3 \u4e1d	NONPVPPP
Dunknown3 \u4e8b\u7ed9	VLOPPPPP
Dunknown3 \u5473	MOLPYPPP
Dunknown3 \u591c	VJPPPPPP
Dunknown3 \u5947\u4e9a\u7c7d	NOVPMPPP
Dunknown3 \u5976	KPPSSPPP
Dunknown3 \u5988\u5988	UKPPPPPP
Dunknown3 \u663c	UKPPPPPP
Dunknown3 \u7c89	MOPOTPPP
Dunknown3 \u8150\u76ae	OPTPMPPP
Dunknown3 \u8981	TPOMPPPP
Dunknown3 \u8d70	UOOPMPPP
Dunknown3 \u8d70\u8471	LOOWNPPP
Dunknown3 \u91cc	XONPLPPP
Dunknown3 \u98df\u5497	VNPPMPPP
Dunknown3 \u997c	MTOPPPPP
Dunknown3 \u9985	VONPMPPP
Dunknown3 \u9999	MPOSPPPP
Dunknown3 \u9ed1	KUPPPPPP
Dunknown3 \ub9db	LOMPWPPP
Dunknown3 \uc57c\uc2dd	TLPPPPPP
E #0.000.5	OMPPMXPP
E #0.002	XMOPOOOP
E #0.003	XMOPOOOP
E #0.004	XMPPMOOP
E #0.03	WMOPOOOP
E #0.04	WLPPONPP
E #0/001	cEOOOMOO
E #0/002	UPPPNNPP
E #01	SNPOOOTP
E #01size	MNPPNSUP
E #02size	NLPPNUTP
E #03	PNOOQOTP
E #exactg	PNOOONVQ
E #exactkg	SPPPPOPO
E #exactmg	WPPPPKOP
E #exactml	MOOPOSSP
E #unitbowl	POOPOQKV
E #unitclove	PTPPPLPP
E #unitfinger	OUPPRKPP
E #unitglass	QPPPOSQM
E #unithandful	OPPPPMWN
E #unitladle	PPPPPMTP
E #unitpiece	RPPPQLSO
E #unitplate	NOPPPMXO
E #unitpot	OTPPPLNR
E #unitpump	PSUPPLMP
E #unitshot	ORXPPNJP
E #w0half	RPQOQLTL
E #w0shared	LOOPNVH[
E #w0sizehalf	NNPPOQVP
E #w0split	KNNPOVJZ
E #w0three	QROPPMUL
E #w1	TMNOOPTO
E #w2a	ONPPOSRP
E #w2few	OPPPOSOP
E #x1	OMOPNSVP
E #x2	MOOOMOVR
E #x3	OOOPMPVP
E 3%	UNPPMPPP
E 30%	RMUPLPPP
E 4.5%	UPMPOPPP
E 5	UKPPPPPP
E 50%	TLSPMPPP
E aam	SJOPUPPP
E abacus	LSPPRPPP
E across	TPPPLPPP
E after	TSOPKPPP
E again	SPPPMPPP
E air	JVRPOPPP
E aka	YNNPJPPP
E americano	MUOPOPPP
E amul	KVPPPPPP
E animal	LTSPMPPP
E anko	PNUPMPPP
E applesauce	PUMPNPPP
E around	VPOPKPPP
E artichoke	MTQPNPPP
E arugula	RTNPKPPP
E as	UOPPMPPP
E asparagus	NZMPKPPP
E at	^ONPGPOP
E ate	WMPPMPPP
E aunitbit	UPPPPOMP
E aunitside	XPPPPJON
E aunitsquare	LPPPPSRP
E aunitstick	VPPPPMOO
E ayran	PUNPMPPP
E b	VKOPPPPP
E bag	PNOPNTRO
E bagel	PQKOUPPP
E baguette	QLQPSPPP
E baked	UQKOROOO
E bakery	VNKPRPPP
E ball	QOOPTPNP
E bamboo	MOXPLPPP
E bangkit	MOOPUPPP
E bar	PQOPYMKP
E bara	OLUPOPPP
E barbecue	OONPVPPP
E barista	KOVPOPPP
E based	MOOPUPPP
E batch	TOOPOPPP
E batter	UPLPPPPP
E battered	KNXPOPPP
E bc	TPPPLPPP
E bean	QPLPTPPP
E beancurd	OLRPTPPP
E beansprout	OVPPJPPP
E beef	NMRPTPPP
E beefy	LTPPPPPP
E been	IOTPTPPP
E beer	NULPQPPP
E before	WOOPKPPP
E begedil	PRRPLPPP
E benedict	TKNPSPPP
E between	YPPPHPPP
E beverage	NPOPTPPP
E bfast	VJPPPPPP
E bhaat	PTQPKPPP
E biscuit	PONPTPPP
E bison	MSPPPPPP
E bit	SOORSNMO
E bite	TQOPSKMP
E bitter	RJUPOPPP
E blood	TJQNSPPP
E blue	KQTRNPPP
E blueberry	PRUPIPPP
E boat	WMOPNPPP
E bob	JSPPSPPP
E bodega	KUPPPPPP
E boil	MPOPTPPP
E bone	FSTSRPPP
E bourke	LTPPPPPP
E bowl	PMMOSQRQ
E box	ROOPUPLO
E brand	JSPPSPPP
E bread	SMKQUPPP
E breakfast	OMOPUOPP
E brewed	\\KKPMPPP
E brickfield	UPOPLPPP
E brisket	OQTPLPPP
E broth	RNINYPPP
E brunch	VLPPNPPP
E built	UPOPMPPP
E bulgogi	NRUPKPPP
E bulgur	OXMPLPPP
E bun	OLPRUPPP
E burdock	NOVPLPPP
E burger	ROKPUPPP
E buttered	NUOPOPPP
E buttermilk	MXNPNPPP
E cacik	NVOPMPPP
E caffeine	VMPOOPPP
E cake	NOKPYPPP
E camel	JVPPPPPP
E candy	TKOPRPPP
E canned	MUUPJPPP
E cantaloupe	MYNPLPPP
E caper	PSNPOPPP
E carrot	UKSONPPP
E casserole	LMRPVPPP
E celestial	LTPPPPPP
E charsiu	OTSPJPPP
E chawanmushi	PVLPNPPP
E chee	PPIPXPPP
E cheong	NOMPVPPP
E chestnut	LSOPRPPP
E chicken	NPLOZOOO
E chikuwa	PTOPMPPP
E chip	SLKPXPPP
E chippy	LTPPPPPP
E chocolate	OPVOMPPP
E chole	LUQPNPPP
E chundo	LUPPOPPP
E chunk	MPPPWPLP
E chunky	OPUPLPPP
E cilantro	KOQWNPPP
E clementine	PVMPNPPP
E cloud	ULPPPPPP
E cloudy	LUOPPPPP
E club	JSOPTPPP
E coated	UOMPOPPP
E cob	VMOPNPPP
E cobra	LUPPPPPP
E cocktail	WJNPQPPP
E cocoa	TJRPPPPP
E cola	MOUPOPPP
E coleslaw	OXMPLPPP
E collagen	MUOPPPPP
E combo	FSOPXPPP
E compose	LTPPPPPP
E con	VPNPLPPP
E congee	PMOPTPPP
E cooked	SNTONOOO
E cooky	PNNOVPPP
E cool	UKQPOPPP
E cornbread	QQSPKPPP
E costco	TLPPPPPP
E couscous	NUQPMPPP
E cox	LRSPPPPP
E cracked	XMOPLPPP
E cracker	NKQPVPPP
E crackling	VMNPOPPP
E crayfish	MSSPMPPP
E creamy	MPSPPPPP
E creme	QMJPXPPP
E crepe	JRROSPPP
E crisp	SNMOUOOO
E crispy	GTMQWPPP
E croissant	JROPVPPP
E crumb	POMNVPPP
E crumble	SNMOTPPP
E crunch	ONNPVPPP
E crushed	OUMPPPPP
E crust	ROMPTPPP
E ctr	MTPPPPPP
E cu	LTPPPPPP
E cumin	POLPUPPP
E cup	MPOOVPOP
E curry	ONMPWPPP
E cutting	VJPPPPPP
E dabba	XHPPPPPP
E dai	WONPLPPP
E daikon	PJWPOPPP
E dal	OVPPMOPP
E danmuji	NWOONPPP
E date	UMNPQPPP
E day	MNTOTPPP
E deep	WJPPPPPP
E diced	MTPPPPPP
E didnt	WPOPKPPP
E diet	RVPOJPPP
E diluted	VPRPIPPP
E dip	WHMPUPPP
E dog	JOPPWPPP
E done	SPOPNPPP
E donne	UMOPOPPP
E dosa	LSLPUPPP
E double	MMTPSPPP
E drained	KOWPPPPP
E dressed	WMNPOPPP
E dried	MSSOOOPP
E drink	MLPNYPPP
E drop	PPPPUONP
E dry	NMYPLPPP
E duck	SNJQTPPP
E dumpling	QOKPUPPP
E durian	LPNPVPPP
E during	TPPPMPPP
E each	VNOPNPPP
E edam	PJVPPPPP
E edition	JPPPVPPP
E eel	KPUPPPPP
E eggnog	KUPPPPPP
E elevense	VKPPPPPP
E enchilada	SMMPSPPP
E energy	MMOOPOTV
E enrobed	XNOPKPPP
E extra	NOVONPPP
E ezme	NUOPNPPP
E f	ULPPPPPP
E farm	KSPPRPPP
E fat	PNPSOPPP
E filled	VONOPOOO
E fillet	MQNPWOMP
E filling	VOOPMPPP
E first	WLPPMPPP
E fish	SKPPSPPP
E fishbowl	UMNPPPPP
E flake	OONPSPPP
E flaky	TLPPPPPP
E flavored	SNHPXPPP
E flaxseed	PVOPKPPP
E flour	PIRPUPPP
E fluffy	TLPPPPPP
E folded	UPNPMPPP
E for	\\MPPHPPP
E fortune	KVPPOPPP
E frappuccino	NLMPXPPP
E free	TKOPTPPP
E frijole	KPVPPPPP
E frittata	MNOPVPPP
E fritter	NPLPVPPP
E frm	VNMPNPPP
E from	eMKPDPPP
E frothy	TLPPPPPP
E frozen	MQRPQPPP
E fruit	TUMNMPPP
E fry	NMQOUPPP
E ganach	MPNPUPPP
E gao	KPUPPPPP
E garam	WMPPMPPP
E garden	KTQPQPPP
E ghee	OTRPKPPP
E gingerbread	KUPPPPPP
E girl	RLPPRPPP
E gizzard	MRUPLPPP
E go	OMPPTPPP
E gochujang	OMVPNPPP
E goji	PQUPKPPP
E gomen	KVQPNPPP
E goreng	NNOPVPPP
E got	TMPPPPPP
E grande	NOOPMUSP
E grape	PUPPLPPP
E gravy	SPJQRPPP
E graze	LTPPPPPP
E green	PLROVOOO
E grissini	PTOPLPPP
E guava	MNOPVPPP
E gujju	LTPPPPPP
E gummy	SJRPPPPP
E had	XMPPLPPP
E half	UKPPQPPP
E halfsugar	JPZPMPPP
E handful	NOOPKUSP
E hangover	VPMPMPPP
E harissa	ONUPOPPP
E harmless	LTPPPPPP
E has	UOOPNPPP
E hazelnut	ORTPKPPP
E head	POOPWNNP
E heaped	XPPPMPLP
E herb	RLTPNPPP
E hint	PWPPOKPP
E hoesik	UKPPPPPP
E home	NVPPLPPP
E homemade	XOOPJPPP
E hong	MUOPOPPP
E horseradish	PWNPLPPP
E hotel	SMPPPPPP
E ice	RNKPUPPP
E icecream	RNNNTPPP
E iced	MQPSQPOP
E icing	SMNPRPPP
E idli	MNUPPPPP
E ie	UNOPNPPP
E ikan	PRORNPPP
E inc	TOOPNPPP
E incl	WOOPLPPP
E indian	VNMPPPPP
E innocent	LWPPNPPP
E inside	RTOPKPPP
E intestine	NPURLPPP
E italian	LRLPVPPP
E jacket	OJOPXPPP
E jalapeno	PJTPSPPP
E jalebi	OUOPLPPP
E jam	ROJNYPPP
E japchae	NTPPNPPP
E jar	NUOPSLPP
E jeonju	KQTPQPPP
E jo	ULOPPPPP
E juice	SLHQXPPP
E juicy	VLNPPPPP
E jumbo	QSQPPKPP
E kaki	OULPPPPP
E kala	POVPLPPP
E kaofu	KVPPPPPP
E karaage	PUMPNPPP
E katsu	NONPVPPP
E kebab	TMOPQPPP
E kena	SMPPPPPP
E kenduri	VNOPNPPP
E kernel	MMSPTPPP
E kesar	SLTPMPPP
E key	OOTPNPPP
E khichdi	PLOPUPPP
E kid	KQPPUPPP
E kinako	OTPPMPPP
E king	MNQPUPPP
E kingfish	MOUPOPPP
E km	TOOPNPPP
E kofta	OLTPPPPP
E kokum	MSTPMPPP
E konbini	LUPPPPPP
E korean	NVNPNPPP
E krispykreme	HZPPPPPP
E l	PNOPKRVP
E labneh	PULPOPPP
E lard	KSORPPPP
E large	MTRPHPRR
E lasagna	HVOPTPPP
E lassi	PUNPMPPP
E latte	OONPUPPP
E lavosh	OTOPNPPP
E layer	WOOPLPPP
E layered	VPOPKPPP
E layover	ULPPPPPP
E leaf	STNPQNMP
E leftover	YJMPPPPP
E less	LPXPMPPP
E level	SOVPPLMP
E life	SMOPPPPP
E lil	TLPPPPPP
E liqueur	PPMPSPPP
E loaf	OPPPVOMP
E lol	TPPPMPPP
E london	LTPPPPPP
E lotus	NOXPLPPP
E lou	PPMPSPPP
E louisa	KUPPPPPP
E lowfat	OOUPMPPP
E lowsugar	KPXPMPPP
E lunch	ULNPQPPP
E lychee	PPVPKPPP
E m	WPNPLPPP
E mackerel	OQTPLPPP
E made	SNRPNPPP
E mandarin	OVMPNPPP
E manner	KUPPPPPP
E march	MPPPTPPP
E marigold	KUPPPPPP
E marmite	PTPPLPPP
E marshmallow	LSSPNPPP
E martini	OMOPUPPP
E masala	NPNPUPPP
E mash	OSQPMPPP
E mashed	TRLPOPPP
E matcha	NLXPOPPP
E mate	KPPPVPPP
E matzo	OOUPNPPP
E mayonnaise	PLMQVPPP
E mcdonald	PKPPVPPP
E meal	MMOPXPPP
E medium	MOVPJRSP
E melting	UPOPMPPP
E merah	PPMPTPPP
E mexican	MROPRPPP
E microwave	KTPPRPPP
E microwaved	UNNPOPPP
E mike	OPTPMPPP
E mild	KOWPNPPP
E milk	OKQQXOOO
E milo	PUNPNPPP
E minestrone	MRRPOPPP
E mini	MTSOMOQO
E minus	WOOPKPPP
E mix	LPOPWPOP
E mixed	VNMPPPPP
E mocha	OPMPTPPP
E mochi	QHSPSPPP
E momo	SLTPMPPP
E mon	TLPPPPPP
E moong	NQUPLPPP
E more	QLTPOPPP
E moriawase	LOOPVPPP
E morley	TLPPPPPP
E mr	UKPPPPPP
E muffin	ONMPVPPP
E mugful	UKPPPPPP
E munchy	TLPPPPPP
E muscat	NOVPLPPP
E mushroom	NNUPOPPP
E mustard	RTQPJPPP
E mutton	SMUPLPPP
E nana	JSSPOPPP
E nashta	ULPPPPPP
E nasi	MXNPNPPP
E natto	MUOPOPPP
E nduja	POLPTPPP
E near	VOOPLPPP
E nectarine	OWMPNPPP
E neep	PTOPMPPP
E nest	ZJNPNPPP
E nibble	UNPPPMPP
E nip	UKPPPPPP
E no	URPOOONO
E noodle	QLLPXPOP
E noryangjin	VPKPOPPP
E nos	WLOPOPPP
E not	VMOPOPOP
E nutella	LPUPOPPP
E oat	NOQOUOOO
E oatmeal	NNNPWPPP
E off	UOPPMPPP
E office	WKPPNPPP
E oil	SOLPSPPP
E okra	PUPPKPPP
E old	ITPPTPPP
E omad	TLPPPPPP
E omelette	MRLPUPPP
E onion	PRRPLPPP
E order	WPOPNLNR
E original	LOQPTPPP
E oroshi	OPMPUPPP
E orzo	PJOPXPPP
E out	UNPPMPPP
E over	SPTPKPOP
E overnight	SLNPTPPP
E p	TMOPPPPP
E pan	GUOPUPPP
E panini	PJOPXPPP
E papad	PTQPKPPP
E papaya	MVNPPPPP
E pasta	MNQPUPPP
E paste	NOMPWPPP
E patty	QNLPVPPP
E payday	UKPPPPPP
E pea	VLMPRPPP
E peach	RISPRPPP
E peanut	RKSPQPPP
E peel	KPORTPPP
E pepper	QRLPRPPP
E pepperoni	NQUPLPPP
E perilla	NQSPNPPP
E perinaise	MVOPNPPP
E petit	OVOPKPPP
E phulka	MUNOPPPP
E pickle	PULSLPPP
E pickled	KPUPPPPP
E pie	SLKOWPPP
E pig	KURQMPPP
E pillowy	VLOPOPPP
E pink	KRUPMPPP
E piped	TPPPMPPP
E pistachio	OSTPJPPP
E pizza	WERPSPPP
E plain	MSVPLOPP
E plate	OPOPUONR
E platter	TMNPRPPP
E playmade	MSPPPPPP
E pod	QKOPVPPP
E podded	NNTPPPPP
E point	VKPPOPPP
E pok	PNKPWPPP
E polenta	NVNPNPPP
E pomegranate	OSRPLPPP
E pool	UKPPPPPP
E pop	RLNPTPPP
E popcorn	JVQPPPPP
E popper	NUOPMPPP
E pork	NOOPVPPP
E port	TLPPPPPP
E portion	LOPPPQTP
E pot	NPPPVNOO
E pouch	OOPPVQKP
E president	MPPPSPPP
E prof	TLPPPPPP
E protein	OLJP\\PPP
E puff	NONPVPPP
E pulled	UPLPPPPP
E puree	NNMPWPPP
E purple	PRQPMPPP
E quad	LPSPQPPP
E quartersugar	MPYPLPPP
E quest	NSPPPPPP
E quick	TLPPPPPP
E rabe	OPNPTPPP
E radish	PRRPLPPP
E ragi	LRSPPPPP
E ragu	PNLPVPPP
E raisin	PQQPOPPP
E ramekin	UKPPPPPP
E rasam	PTPPKPPP
E rasher	WIPPPPPP
E ratatouille	LXNPOPPP
E rated	UMOPPPPP
E raw	MPXPMOPP
E ready	PTOPMPPP
E reduced	TPPPMPPP
E regular	NPTPJQSO
E removed	LPPPUPPP
E restaurant	WOMPMPPP
E rib	SNSOMPPP
E ribbon	QMMPUPPP
E rigatoni	PLOPUPPP
E ring	PPPPUNNP
E ripe	UMLPRPPP
E risotto	LPNPVPPP
E rm	UONPNPPP
E rokeby	MTPPPPPP
E roll	VIMPVPPP
E rolled	ZKMPOPPP
E romaine	WMPPLPPP
E rs	VKPPPPPP
E rye	RSPPLPPP
E s	SOPPNPPP
E sabzi	RKOPUPPP
E saffola	LTPPPPPP
E saffron	OVNPMPPP
E sage	SLQPQPPP
E sago	MPTRLPPP
E sahur	UKPPPPPP
E salad	OJMO\\PPP
E salted	MLQPXOPP
E salty	NQUPMPPP
E sambal	OTRPLPPP
E san	TMNPRPPP
E sandwich	OONOXOOO
E sangria	MSPPPPPP
E sardin	LSPPQPPP
E satsuma	OUMPNPPP
E sauce	RNMOVPPP
E sauerkraut	NURPKPPP
E sausage	PNOOTPPP
E sauteed	QUMPNPPP
E saw	UKPPPPPP
E sayur	PVNPLPPP
E schmear	UKPPPPPP
E scoop	LMRPORTP
E scooped	PRTPKPPP
E scroll	LTPPPPPP
E seared	KTPPRPPP
E seasoning	MNOPVPPP
E seed	VJJPWPPP
E semi	MQUPNPPP
E separately	UPPPKPPP
E served	TOPPMPPP
E serving	PMPPPUOP
E set	RMOPSPPP
E sev	ONWQLPPP
E shady	UKPPPPPP
E shake	PLLOZPPP
E shank	PPKPVPPP
E shaped	RMOPTPPP
E sheet	MTOPSOPP
E shell	JPNSUPPP
E short	WJOPPPPP
E shortcake	OQNPSPPP
E shot	QOOPVNMO
E side	KPPPQQQQ
E simmered	\\ONPIPPP
E simple	PMPPSPPP
E single	VMPPMPPP
E sixinch	NROPNNUP
E skewer	WPOPKPOP
E skin	IONP[PPP
E skinless	LOL]LPPP
E skinon	MOXPLPPP
E skipped	VNOPNPPP
E sleigh	LPPPTPPP
E slice	JMOPTRTO
E sliced	NTMPRPPP
E small	SPOOJRRQ
E smashed	NVOPMPPP
E smoked	LSQPPPPP
E smoothy	MNOPWPPP
E soaked	VPMPMPPP
E soup	RLNPUPOP
E sour	RLORROPP
E sourdough	PTQPLPPP
E southern	KTPPQPPP
E spam	TNPONPPP
E sparkling	LTLPTPPP
E spear	OOPPRTMO
E special	KORPUPPP
E spice	TLPPPPPP
E spiced	VLNPPPPP
E spicy	HQVRQOPP
E splash	PPPPKWOP
E spray	VKOPPPPP
E spread	LRPPSPPP
E squash	RKMPVPPP
E squeezed	VNMPOPPP
E st	TMNPQPPP
E steamed	OUPOMPPP
E steaming	VJPPPPPP
E steeped	TPNPOPPP
E stew	NKPPXPPP
E still	WMNPOPPP
E stir	WPNPKPPP
E stirfry	USLPLPPP
E string	NSNPRPPP
E stroopwafel	HYPPOPPP
E style	MOOPVPPP
E subway	IWPPPPPP
E sugarfree	HRUVLPPP
E sunday	TNOPOPPP
E sunny	LVNPPPPP
E super	LTPPPPPP
E supper	VNPPLPPP
E sushiro	TLPPPPPP
E syrup	OQIPWPPP
E t	VLOPPPPP
E tabbouleh	OSQPNPPP
E tabouli	PSRPLPPP
E tagliatelle	PJPPVPPP
E tahini	OUPPLPPP
E take	JSPPSPPP
E tall	LOOPMTUP
E tallboy	VLOPOPPP
E tapa	SMMPSPPP
E taro	QLVPMPPP
E tartare	OUPPLPPP
E taste	SIPPTPPP
E tasty	PVOPLPPP
E tawa	JRPPTPPP
E tea	SPMOQPPP
E teh	PUMPNPPP
E telur	PXLPMPPP
E temperature	MPPPSPPP
E that	UNPPNPPP
E thickened	VPNPLPPP
E thin	QRPPUMMO
E threeinone	MPOPTPPP
E ting	KVOPPPPP
E toffee	QOTPMPPP
E tomyam	PLVPNPPP
E tonic	POKPUPPP
E top	FOPP[PPP
E topped	XOOPKPPP
E topping	ERRSTPPP
E tortilla	OLPQUPPP
E touch	UPPPQLOP
E tricep	SMPPPPPP
E trimmed	NPMPVPPP
E triple	KSOPRPPP
E tsukemono	PSMPPPPP
E tully	MUPPNPPP
E tuna	NQPPRPPP
E turnip	OSQPMPPP
E twice	KUPPPPPP
E twining	LTPPPPPP
E type	JPPPVPPP
E tzatziki	MWQPKPPP
E udon	NJTPTPPP
E ula	VKPPPPPP
E ulam	PUPPKPPP
E ume	OQTPLPPP
E uncooked	LPVPNPPP
E under	WOOPKPPP
E unsweetened	MMWQOPPP
E up	IPOPYOPP
E upper	LTPPPPPP
E vanilla	KNPPWPPP
E vegan	KQQPTPPP
E vegetarian	JVQPOPPP
E venti	NNOPMUSP
E vermicelli	PLTPQPPP
E vibe	NOLPWPPP
E wafer	LVNPQPPP
E warmed	TNPPNPPP
E was	YNOPKPPP
E water	ROLOTPPP
E weighed	UOOPMPPP
E weight	TPOPMPPP
E wfh	UNNPOPPP
E while	UPOPLPPP
E whipped	LPRRPPPP
E white	MRSPQOOO
E whitebait	NTPPOPPP
E whiz	MPUPNPPP
E whole	PURPNLPP
E wholefood	SLPPQPPP
E wholemeal	MVQOOOOO
E wine	TNLPSPPP
E wing	UOKPQPPP
E without	YOLPNOOP
E wiv	UNOPNPPP
E wonton	OMMPWPPP
E wow	LTPPQPPP
E wrap	QKOPVPPP
E wrapped	VOOPMPPP
E wth	VNNPMPPP
E xiao	VNMPOPPP
E y	VPLPNPPP
E yellow	LTSPNPPP
E yerba	JTRPPPPP
E yoajung	TPPPLPPP
E youtiao	MYOQKPPP
E yupdduk	MSPPPPPP
E zero	KRKPWPPP
E zi	VLOPPPPP
E \u4e0a\u73ed\u6478	TLPPPPPP
E \u51bb\u67e0\u8336	PVMPMPPP
E \u5634\u8fb9\u8089	PUNPMPPP
E \u591c	VJPPPPPP
E \u5947\u4e9a\u7c7d	NOVPMPPP
E \u5988\u5988	UKPPPPPP
E \u5c0f\u9f99\u867e	UKPPPPPP
E \u663c	UKPPPPPP
E \u8150\u76ae	OPTPMPPP
E \u8c46\u6d46	MVPPMPPP
E \u9e21\u7ffc	PRRPLPPP
E \uc57c\uc2dd	TLPPPPPP
E\$ figure	\\KOPKPPP
E( #02	OPOPONUP
E( #03	LOOPOURP
E( #exactg	OOOPPLXO
E( 1%	OOLPWPPP
E( 2%	NOMPWPPP
E( burgerking	MOOPVPPP
E( carrot	POLPUPPP
E( dry	OOVPMPPP
E( energy	RPOOONXK
E( figure	UNOPNPPP
E( no	LPPPTPPP
E( nonfat	PPLPUPPP
E( not	WPMPMPPP
E( slimfast	PPLPTPPP
E) #01	PPPPPKSS
E) #exactg	OPPPPMRR
E) #unitpiece	PPPPPOKV
E) , no	LPPPTPPP
E) , raw	OPJPWPPP
E) , washed	LPUPPPPP
E) milk	PKPPUPPP
E+ bacon	PJRPSPPP
E+ soy	PULPPPPP
E, #0/001/2	NOOPPVNP
E, #01	POOOOTQO
E, #02	OOOPONTR
E, #unitcup	OPOPOQWJ
E, #unitslice	OOOPOOVO
E, #unitsquare	PPPPPOVL
E, #w0shared	OPOPPNOV
E, absolute	SPPPMPPP
E, added	VPNPLPPP
E, and a	KPPPOXOP
E, and vegetable	PIMPZPPP
E, at	KPUPPPPP
E, aunitbowl	KOOPONVS
E, big	LPOPPOTR
E, bit	UOOPNPOP
E, boiled	NPWPJPPP
E, broken	LPWPMPPP
E, brown	PRNPQPPP
E, caramel	UJSPOPPP
E, cheese	OMMPYPPP
E, chef	TOOPNPPP
E, chocolate	OKRPTPPP
E, coated	LPKPYPPP
E, cracker	MWMPNPPP
E, cream	VNPPMPPP
E, crisp	SRPOMOOO
E, crumbled	PPTPLPPP
E, crushed	PPTPLPPP
E, curry	PMUPNPPP
E, cut	NPTPNPPP
E, decaf	ONOPVOOP
E, deseeded	OPTPNPPP
E, didnt	VMNPPPPP
E, diet	OQJPVPPP
E, dressed	VPMPNPPP
E, drumstick	PMMPWPPP
E, earl	PJVPOPPP
E, eaten	VPLPOPPP
E, fastfood	OPKPWPPP
E, fat	NONPWPPP
E, figure	VNPPNPPP
E, filled	JPNPYPPP
E, finely	MPUPNPPP
E, fried	LK\\PMPPP
E, from	EPTPXPPP
E, frosted	OPUPMPPP
E, fruit	QLOPTPPP
E, garlic	PQPPOPPP
E, glass	PLUPPPPP
E, glutenfree	OPLPUPPP
E, gravy	UNMPPPPP
E, halved	PPUPLPPP
E, homemade	NNJPZPPP
E, hulled	OPUPLPPP
E, icecream	OPTPNPPP
E, in syrup	NNMPWPPP
E, individual	LPOPUPPP
E, ingredient	UPMPOPPP
E, just	UPNPNPPP
E, kimchi	PWJPOPPP
E, large	MONPVONS
E, leaf	NPWPKPPP
E, leftover	TPMPOPPP
E, long	LPOPUPPP
E, lowfat	PMPPTPPP
E, lowsalt	OPJPXPPP
E, lowsugar	PPIPWPPP
E, madewith any	JPNPXPPP
E, madewith butter	POKPVPPP
E, madewith calcium	OOMPUPPP
E, madewith cook	NPNPTPPP
E, madewith cooking	POMPVPPP
E, madewith italian	PPMPTPPP
E, madewith light	PPIPWPPP
E, madewith margarine	PPLPTPPP
E, madewith water	PMMPVPPP
E, madewith whole	OPNPUOPP
E, medium	NPMPUORP
E, melted	OOWPJPPP
E, minced	OPUPLPPP
E, no	NOOPVPPP
E, not	NPRPQPPP
E, nut	PLNPWPPP
E, on wheat	NPIPZPPP
E, on white	OPKPWPPP
E, onion	SRKPPPPP
E, papadum	PKUPPPPP
E, partially	NPPPSPPP
E, pastry	PNNPUPPP
E, pistachio	PLUPOPPP
E, pork	PJVPPPPP
E, pot	OOOPNWOP
E, powder	NOKPXPPP
E, powdered	SKMPUPPP
E, pre	KPOPVPPP
E, puerto	OONPUPPP
E, pumpkin	OLVPOPPP
E, pure	WNOPMPPP
E, quartered	PPSPMPPP
E, raw	OOWPLPPP
E, ready	JPQPVPPP
E, red	NLSPSPPP
E, regular	NPWPOOOO
E, restaurant	IPIP^PPP
E, rinsed	NPVPLPPP
E, roasted	QLWPLPPP
E, salad	RVOOJPPP
E, salt	ULPPPPPP
E, scrambled	OPLPUPPP
E, shelled	OPUPLPPP
E, side	VTMPPLOO
E, simple	VPMPNPPP
E, skinon	PPKRTPPP
E, slaw	PMTPOPPP
E, sliced	SPSPKPPP
E, small	LOPPRNQU
E, soaked	KOYPMPPP
E, soft	PKVPOPPP
E, softened	PPUPKPPP
E, steamed	OK[PLPPP
E, still	VPMPMPPP
E, stuffed	OLOPUPPP
E, sugarfree	ORHPWPPP
E, sweet	TNQPOPPP
E, sweetened	RPLPSPPP
E, the #w1	WPPPOMNP
E, the small	MPOPPOVO
E, then #02	OOPPPVNP
E, then #exactg	OOPPPXKO
E, thin	NPSPSMOO
E, tiny	VPOPOONP
E, toast	OXJPOPPP
E, toasted	OOXPIPPP
E, tomato	QPNPQPPP
E, topped	MPRPQPPP
E, torn	OPWPKPPP
E, trimmed	NOWPLPPP
E, vine	PPTPMPPP
E, wafer	OMVPNPPP
E, water	OSOPOPPP
E, wheat	POXPIPPP
E, which	UPOPNPPP
E, whipped	KQRPRPPP
E, whole	POTPPONO
E, wild	PPKPVPPP
E, with added	KNOPWPPP
E, with bacon	PPLPUPPP
E, with bean	POJPWPPP
E, with butter	PQLPSPPP
E, with cheese	PHKP^PPP
E, with chocolate	PKKPZPPP
E, with coconut	PQLPTPPP
E, with cream	PLMPXPPP
E, with fruit	OMMPWPPP
E, with gravy	PHOPYPPP
E, with ham	POKPWPPP
E, with meat	OOJPYPPP
E, with melted	PLNPVPPP
E, with no	XNOPKPPP
E, with nondairy	OMNPWPPP
E, with peel	LPRPSPPP
E, with raisin	PLOPUPPP
E, with rice	PELP\`PPP
E, with salt	OONPUPPP
E, with tomato	PKKP[PPP
E, with vegetable	PMOPTPPP
E, with whole	OMMPZOOP
E, wrap	STKPNPPP
E, yogurt	OUNPOPPP
E- #01	UPPPSHRP
E- #03	UPPPPOMP
E- 50%	PPMPSPPP
E- energy	TPPPPNRM
E- sweet	NLXPNPPP
E. fried	PJVPPPPP
E/ #02	ONPPPVMP
E/ a	LPPPOVOP
E: #04	XOOOOOOO
E: a	MPPPPSPP
E; #exactg	OPPPPWKO
E; a	LPPPOVPP
E; chicken	PULPOPPP
E@ #03	XPPPPPIP
E_ \u4e1d	NONPVPPP
E_ \u5473	MOLPYPPP
E_ \u5976	KPPSSPPP
E_ \u62cc\u996d	PUPPKPPP
E_ \u7c89	MOPOTPPP
E_ \u82b1	MOPPUPPP
E_ \u83dc	LNQPUPPP
E_ \u8981	TPOMPPPP
E_ \u8d70	UOOPMPPP
E_ \u8d70\u8471	LOOWNPPP
E_ \u91cc	TOOPNPPP
E_ \u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
E_ \u98df\u5497	TOOPNPPP
E_ \u9985	VONPMPPP
E_ \u9999	MPOSPPPP
E_ \ub9db	LOMPWPPP
Eand #01	LPPPOUQP
Eand #02	ROOPOTMO
Eand #03	ORPPORNP
Eand #04	POPPNTOP
Eand #w0half	ROMOOVNO
Eand #w1	LQPPOUPO
Eand #w2a	PPPPOTNP
Eand a	TOOOMRPO
Eand apple	QIQPUPPP
Eand arugula	PORPPPPP
Eand asize	NPOPOWNP
Eand aunitside	TPPPPLPP
Eand banana	TLQPPPPP
Eand bread	RROPNPPP
Eand cabbage	PNMPVPPP
Eand chai	OWOPLPPP
Eand cherry	PNMPUPPP
Eand chinese	OMUPPPPP
Eand chive	PINPYPPP
Eand coated	TPMPOPPP
Eand curry	PUQPJPPP
Eand dahi	OWLPOPPP
Eand diced	NPVPMPPP
Eand drank	TMPPOPPP
Eand egg	PNOPTPPP
Eand energy	ORPPNUOM
Eand extra	VLMPRPPP
Eand flat	OUPPMPPP
Eand fried	TUIPNPPP
Eand fruitcake	PKPPUPPP
Eand fry	PYMOLPPP
Eand garlic	PWQPIPPP
Eand ginger	PKQPUPPP
Eand green	OWPOLOOP
Eand guava	PMPPTPPP
Eand herb	PMMPWPPP
Eand hijiki	PUPPKPPP
Eand honey	QKMPWPPP
Eand hot	NVSPJPPP
Eand iced	QUOPLPPP
Eand latte	PWKPNPPP
Eand mustard	PKPPUPPP
Eand onion	PLNPWPPP
Eand oyster	PTPPLPPP
Eand pepper	QPSPMPPP
Eand pork	PVOPLPPP
Eand rice	O[MPKPPP
Eand roasted	PNOPTPPP
Eand salad	PVSPGPPP
Eand salty	NTMPSPPP
Eand sauerkraut	PLPPUPPP
Eand scallion	PLQPTPPP
Eand skin	MOPPUPPP
Eand some	WMNPOPPP
Eand sour	PKNSUPPP
Eand soy	PVOPLPPP
Eand sugar	OSRRJPPP
Eand tea	QSPPMPPP
Eand then #w0half	OPPPPVMO
Eand toast	PVPPKPPP
Eand topped	SPMPPPPP
Eand unsweetened	PVNPMPPP
Eand water	RIRPTPPP
Eand white	NMOPWPPP
Eand wife	MOPPUOPP
Eand \u4e8b\u7ed9	VLOPPPPP
Ein #02	UPPPPMOP
Ein #unitbasket	VPPPPMNP
Ein #w1	UPPPPLOP
Ein - #01	PPPPTMPP
Ein a	ZPOPNJOP
Ein asize	XPPPPIPP
Ein batter	MLXPOPPP
Ein beer	NLYPNPPP
Ein blanket	MOMPXPPP
Ein broth	NL\\PKPPP
Ein brussel	SMOPPPPP
Ein dashi	MOTPPPPP
Ein french	PNOPSPPP
Ein gravy	MOVPNPPP
Ein hot	OWKPOPPP
Ein jackson	TOMPPPPP
Ein juice	POUPLPPP
Ein lemon	MOQPSPPP
Ein milk	NKXPPPPP
Ein newton	VNMPOPPP
Ein pari	TONPOPPP
Ein shell	JPWPOPPP
Ein soy	PMUPOPPP
Ein springwater	OONPTPPP
Ein syrup	ONWPLPPP
Ein the bath	TPNPNPPP
Ein the batter	VPKPPPPP
Ein the big	UPNPPOOP
Ein the cab	VMMPOPPP
Ein the soup	VOKPOPPP
Ein tomato	NK^OKPPP
Ein water	ORVPIPPP
Ein white	PMVPNPPP
Emadewith a	OPOPOSPP
Emadewith butter	PLXPLPPP
Emadewith canned	PMSPPPPP
Emadewith mayonnaise	PMUPNPPP
Emadewith milk	PK[PKPPP
Emadewith rice	PKVPOPPP
Emadewith up	WPLPMPPP
Emadewith whole	ONVPONPP
Eof #02	LVPPPNPP
Eof #exactg	OPPPPULP
Eof a	^PPPPBPP
Eof apple	UKPPPPPP
Eof avocado	OVLPPPPP
Eof boiled	JWOPPPPP
Eof brewed	KUPPPPPP
Eof bright	WLOPOPPP
Eof broccoli	MLWPPPPP
Eof buttery	VKPPPPPP
Eof cake	TOPOOPPP
Eof canned	MTPPPPPP
Eof champagne	MSSPMPPP
Eof charred	ULPPPPPP
Eof chewy	UKPPPPPP
Eof chicken	OQTRKPPP
Eof chilled	WJPPPPPP
Eof chunky	TLPPPPPP
Eof cold	[GOPPPPP
Eof cooked	FZQPOPPP
Eof cool	UMOPPPPP
Eof creamy	WJPPOPPP
Eof crispy	WJPPPPPP
Eof croissant	POTPMPPP
Eof crunchy	YHPPPPPP
Eof crusty	WJPPPPPP
Eof custard	XHPPPPPP
Eof dense	ULPPPPPP
Eof dried	MSPPPPPP
Eof eggplant	NOTPNPPP
Eof espresso	PJVPPPPP
Eof feather	SMPPPPPP
Eof flaky	ULPPPPPP
Eof fluffy	VKPPPPPP
Eof freshly	WJPPPPPP
Eof frozen	LTQPPPPP
Eof garlicky	TLPPPPPP
Eof golden	VLOPPPPP
Eof gooey	TLPPPPPP
Eof grandma	GYPPPPPP
Eof grated	MTOPPPPP
Eof grilled	JVPPPPPP
Eof halloumi	NUNPPPPP
Eof her	VJPPPPPP
Eof his	VJPPPPPP
Eof homemade	KUPPPPPP
Eof hot	LUOPPPPP
Eof juicy	TLPPPPPP
Eof luscious	ULPPPPPP
Eof mince	UPNMPPPP
Eof my	TLPPPPPP
Eof nutty	WKPPOPPP
Eof old	VJPPPPPP
Eof onion	NQUPMPPP
Eof orange	OVLPPPPP
Eof parmesan	NVNOPPPP
Eof peanut	OUPPMPPP
Eof pepper	ZHNPPPPP
Eof pillowy	RNPPPPPP
Eof pizza	MVLPPPPP
Eof plain	JWOPPPPP
Eof protein	SLQPQPPP
Eof raw	MUNPPPPP
Eof regular	PWOPPJPP
Eof rice	LTQQNPPP
Eof rich	ULPPPPPP
Eof ripe	ULOPPPPP
Eof roasted	LVOPOPPP
Eof ruby	XJNPPPPP
Eof saffron	UKPPPPPP
Eof salmon	NMUPPPPP
Eof savory	VJPPPPPP
Eof silky	VJPPPPPP
Eof smoky	XIOPPPPP
Eof sparkling	VJPPPPPP
Eof spicy	TLPPPPPP
Eof steamed	LUOPPPPP
Eof sticky	TISPPPPP
Eof sun	ULPPPPPP
Eof sunny	WJPPPPPP
Eof tangy	WKOPPPPP
Eof tart	UKPPPPPP
Eof tender	XLNPPPPP
Eof the #02	UPPPPPLP
Eof the day	SOOPNPPP
Eof thin	SUNPOLPP
Eof toasted	LQSPPPPP
Eof toasty	ULPPPPPP
Eof tomato	WIOPQPPP
Eof unsweetened	KYNPOPPP
Eof velvety	TMPPPPPP
Eof white	OOUPNPPP
Eof wholemeal	ONTPPPPP
Eof wholesome	TLPPPPPP
Eof zucchini	POVPKPPP
Eon #w1	LPPPPUOP
Eon a	VPPPUFPP
Eon a sub	PPUPLPPP
Eon aunitbed	VPPPRHPP
Eon biscuit	MOPPTPPP
Eon cucumber	PULPOPPP
Eon horseback	MPPPTPPP
Eon multigrain	NNUPPPPP
Eon pudding	SOOPOPPP
Eon rice	NRRPNPPP
Eon sourdough	NPQPQPPP
Eon the cake	VONPMPPP
Eon the cob	ONOPUPPP
Eon the side	XOOPNONO
Eon the subway	ZLOOMPOO
Eon thick	NPTPOOPP
Eon toast	MOLPYPPP
Eon toasted	OLVPOPPP
Eon top	UPNPNPPP
Eon wheat	NOVPMPPP
Eor #w2	QMPPPOUP
Eor onion	PLNTSPPP
Eor pork	PMJPZPPP
Eso fried	PLPPUPPP
Eso spicy	VOOPLPPP
Ethe #w1	TPPPPNNP
Ethe anchovy	NPNUPPPP
Ethe bacon	SLNUOPPP
Ethe bean	TMPOPPPP
Ethe big	UOPPPMOP
Ethe bread	UNONOPPP
Ethe broth	KOOXOPPP
Ethe cheese	LNNXPPPP
Ethe cherry	VLNPPPPP
Ethe cheshire	SMPPPPPP
Ethe chicken	RQMPPPPP
Ethe coffee	TONOPPPP
Ethe crust	JPPWPPPP
Ethe egg	OPLUPPPP
Ethe gravy	LQPTPPPP
Ethe hot	TOMPPPPP
Ethe icing	KUNSPPPP
Ethe lamb	UPKPPPPP
Ethe lasagna	SNOPPPPP
Ethe little	TPPPMNQP
Ethe milk	UNMOPPPP
Ethe noodle	VOLPPPPP
Ethe pita	LNOWPPPP
Ethe skin	LPPVNPPP
Ethe small	NPPPONUP
Ethe water	VJPPPPPP
Ethen a	NPPPOUOP
Ewith #02	OOOPPWMP
Ewith #03	NPOPOVNP
Ewith #exactg	OOPPPWMO
Ewith a	LOOOMZOO
Ewith all	LOWPOPPP
Ewith almond	PPPPQPPP
Ewith anna	VMOPPPPP
Ewith appa	UMNPPPPP
Ewith apple	TMQPNPPP
Ewith aunitbowl	MPPPPTPP
Ewith aunitpinch	VPPPPKPP
Ewith avocado	RVGPQPPP
Ewith banana	PVLPPPPP
Ewith basil	SHSPSPPP
Ewith beef	OMUPNPPP
Ewith boiling	JOWPPPPP
Ewith bok	PULPPPPP
Ewith breadcrumb	OKWPOPPP
Ewith brisket	PMTPPPPP
Ewith bry	XJNPOPPP
Ewith butter	PZJPMPPP
Ewith cabbage	PLUPPPPP
Ewith candy	VNMPOPPP
Ewith caper	PJVPPPPP
Ewith cauliflower	SQMPPPPP
Ewith chai	SKSPPPPP
Ewith cherry	USJPOPPP
Ewith chicken	OMXPMPPP
Ewith chunk	XPOPLNPP
Ewith clementine	WJOPPPPP
Ewith coffee	PVJPPPPP
Ewith consomme	NWLPOPPP
Ewith cooky	OWNPMPPP
Ewith cottage	PULPPPPP
Ewith crab	POLPVPPP
Ewith cracker	PWJPPPPP
Ewith cranberry	PLTPPPPP
Ewith crushed	PMTPPPPP
Ewith currant	ONUPOPPP
Ewith curtido	KWOPPPPP
Ewith custard	MLXPOPPP
Ewith demi	PKUPPPPP
Ewith diet	PJVPPPPP
Ewith dried	PIUPRPPP
Ewith duck	PKVPOPPP
Ewith extra	]OGOOPPP
Ewith fishcake	PJWPPPPP
Ewith flatbread	PWIPPPPP
Ewith frank	VNNPNPPP
Ewith fried	OYKPNOPP
Ewith frite	OTMPPPPP
Ewith frozen	PTOPNPPP
Ewith fry	OWKPPPPP
Ewith garlic	OMXPNPPP
Ewith ghee	PUKPPPPP
Ewith ginger	VPMPNPPP
Ewith grass	PUKPPPPP
Ewith grated	PMTPPPPP
Ewith green	PWKPOPPP
Ewith gremolata	MUNPPPPP
Ewith grilled	PJXPOPPP
Ewith ground	MNTPRPPP
Ewith hashbrown	PSMPPPPP
Ewith honey	N[IPOPPP
Ewith honeycomb	PTLPPPPP
Ewith horseradish	ONUPOPPP
Ewith hot	NI[PNPPP
Ewith icecream	OYLPMPPP
Ewith icing	NMYPLPPP
Ewith item	MPNPPVPP
Ewith jam	NXMPNPPP
Ewith kat	TPLPPPPP
Ewith ketchup	OXKPNPPP
Ewith kraut	NMVPPPPP
Ewith leek	PLUPPPPP
Ewith leftover	TONPOPPP
Ewith lemon	OTNPPPPP
Ewith lemonade	PMWPLPPP
Ewith lox	OWMPNPPP
Ewith luncheon	PVKPPPPP
Ewith meat	NOOPUPPP
Ewith milk	NTRPMPPP
Ewith nonfat	OUQPKPPP
Ewith noodle	QPSPMPPP
Ewith oat	PVMPNPPP
Ewith onion	OLUPPPPP
Ewith or without	MPPPTPPP
Ewith peel	MPUPNPPP
Ewith pepper	PJUPQPPP
Ewith pesto	PSPPNPPP
Ewith pickle	SJSPPPPP
Ewith prosciutto	PLTPPPPP
Ewith pulled	PKUPPPPP
Ewith radish	PMSPPPPP
Ewith raisin	PJRPTPPP
Ewith ranch	PVKPOPPP
Ewith rao	PTNPNPPP
Ewith raspberry	NTPPOPPP
Ewith red	PNUPNPPP
Ewith saffron	SLQPPPPP
Ewith salad	PUMPOPPP
Ewith sambal	OWLPOPPP
Ewith sausage	OH\\PNPPP
Ewith shaved	PKVPOPPP
Ewith slaw	PSMPPPPP
Ewith small	MPMPPZNO
Ewith smoked	PMWPNOPP
Ewith soda	PJYPNPPP
Ewith soft	PMTPOPPP
Ewith sour	OYKONPPP
Ewith steamed	PTLPPPPP
Ewith stone	NMVPPPPP
Ewith strawberry	PSOPOPPP
Ewith sultana	OLVPPPPP
Ewith sweet	OWOOMOPO
Ewith syrup	OVMPOPPP
Ewith tajin	OTMPPPPP
Ewith tamarind	PULPPPPP
Ewith tarte	ONTPPPPP
Ewith udon	PUKPPPPP
Ewith vanilla	NSQPMPPP
Ewith vinaigrette	PWLPNPPP
Ewith water	OMXPLPPP
Ewith white	PUNPNPPP
Ewith yogurt	OUNPOPPP
Ewith \u6930\u679c	OTMPOPPP
Ewith \u73cd\u73e0	PULPOPPP
E\u00a3 figure	YKPPMPPP
E\u00b6 #02	ZOPPPKNP
E\u00b6 #exactg	OPPPPUMP
E\u00b6 l	VPPPPLOO
F#0.000.5 	NMOOL]OO
F#0.002 	VMPPOOPP
F#0.003 	XMOOONOO
F#0.02 	QLOON\\MO
F#0.03 	UOOPOOOP
F#0.04 	WMOPOOOP
F#0/001/2 	QMOPOVNP
F#000 	UMOPNSOO
F#01 	LMNOO_MO
F#01 (	JOPPPTTP
F#01 )	VOPPPKPP
F#01 ,	PPPPOJXP
F#01 .	VOPPPKPP
F#01 /	LOPPPUPP
F#01 :	ZPPPPLKP
F#01 of	RSPPPLOP
F#01 with	RPPPOLTP
F#01size 	NNOOOZNO
F#01size ^	OPPPPOSP
F#02 	ONNNO^LO
F#02 (	KPPPORUP
F#02 )	YPPPPMLP
F#02 ,	VOPPOHVP
F#02 , with	OPPPPMUP
F#02 -	VPPPOKPP
F#02 .	WOPPOMNP
F#02 :	TQPPQJPP
F#02 ^	QOOPPLSS
F#02 in -	OPPPXOJP
F#02 of	NPPPPRPP
F#02 with	NPPPQKWP
F#02size 	NLOPOYOP
F#02size ^	PPOPONUP
F#03 	OOOOPZLO
F#03 ,	OPPPNLXP
F#03 :	]OPPNJMP
F#03 with	NPPPONUP
F#03size 	PMOOOVQO
F#04 -	LPOPYNNP
F#04 :	ZNOPNMNO
F#exactg 	SNNOP[GO
F#exactg ) ,	NPPPPKXP
F#exactg +	OPPPOMWO
F#exactg ,	OPPPOJXQ
F#exactg , then	OPPPOJYO
F#exactg ;	PPPPONTP
F#exactg ^	NOOPOKSV
F#exactg and	OPPPOMVO
F#exactg of	HOOPPbJO
F#exactg \u00b6	OPPPOJXO
F#exactkg ,	UPPPPKPP
F#exactmg 	XPPPPJOP
F#exactml 	OOOPNZLO
F#exactml ,	PPPPPKWO
F#exactml ^	MPOPQOTQ
F#exactoz ^	OPPPOOVM
F#unitbite ^	WPPPPNLO
F#unitbite of	JOPPPZOP
F#unitblock 	SPPPPKSP
F#unitbottle ^	OPPPPPTN
F#unitbowl ^	PPPPPOJX
F#unitcan ^	OPPPPPUL
F#unitclove 	PVPPPJPP
F#unitcup 	QQOOOVJP
F#unitcup ,	RPPPPLSP
F#unitcup ^	ROOPPMUN
F#unitcup of	LOOOO]LO
F#unitcup \u00b6	PPPPPMTP
F#unitfinger 	OVRPRJNP
F#unitglass 	NOPPOVOO
F#unititem 	PPPPPE]P
F#unititem ^	LPPPPPWN
F#unititem _	TPPPPVGP
F#unitpiece , and	PPPPPLQS
F#unitpiece ^	RPOPPNMU
F#unitpiece of	MOPPPXMP
F#unitplate 	NOPPPLWP
F#unitpot 	RVPPPGPP
F#unitpot ^	SPPPPOLR
F#unitpump 	PSUPPMMP
F#unitscoop 	PPPPPWJP
F#unitscoop ^	PPPPPPTM
F#unitshot 	PRUPPOJP
F#unitside ^	NPOPPVMO
F#unitslice 	POOPOWOO
F#unitslice ,	SOPPPLQP
F#unitslice of	ONOOOZLO
F#unittablespoon 	ONOOOZMO
F#unittablespoon ,	PPPPPMTP
F#w0a 	PMQOOURM
F#w0half 	UPOOPYHM
F#w0half ,	OPOPNMZM
F#w0half , and	OPPPPNUO
F#w0half and	OPOPOMTR
F#w0half of	KNOPPVLV
F#w0half plus	OPPPPNTP
F#w0half with	NPOPRMXM
F#w0shared 	LOOPOXMR
F#w0shared ,	PPPPPPMT
F#w0shared ^	OPOPOPKW
F#w0shared with	OPPPPOLV
F#w0sizehalf 	NMPONTUO
F#w0split 	LNQPOTOT
F#w0split with	PPOPOPLV
F#w0third 	TPSPPNMO
F#w0three 	TRPPPLPN
F#w1 	KMOOQ^NO
F#w1 ,	UPPPPLPP
F#w1 in the	VPPPPOKP
F#w1 of the	SPPPOMRP
F#w1 with	TRPPOJRP
F#w1size 	MMOOOZQO
F#w2 	NPNNPYMP
F#w2 ,	VPPPOKPP
F#w2 ^	ROOPNMUQ
F#w2 _	NSTPQLOP
F#w2 with	OOPPNLYP
F#w2a 	OMOPOXOO
F#w2few 	OOPPOTOP
F#w2size 	MNOOOWRO
F#w3 	POOOQXLO
F#w3 _	POPPNLWP
F#w4 	XLONNTNO
F196 	PKNSSPPP
F20% 	UMOPOPPP
F3% 	UNPPMPPP
F30% 	RMUPLPPP
F5 	VKOPPPPP
F9% 	RPKPSPPP
Fa 	SLNNNYON
Fa so	UPPPPMNP
Fa with	OPPPUHUP
Faam 	SJPPSPPP
Fabacus 	LSPPRPPP
Fabout 	VOOPMPPP
Fabsolute 	SPPPMPPP
Factual 	UKPPPPPP
Faexactoz of	MNPOOXOO
Fafter 	PVMPNPPP
Faged 	KUNPSPPP
Fair 	IZQPLPPP
Fajitama ^	PLUPPPPP
Faka 	YNNPJPPP
Fall 	JQTPRPPP
Fall the	MOVPNPPP
Falmond 	NLXPPOPP
Falmond ,	OUMQOPPP
Faloe 	OTLPRPPP
Faloo 	PWNPKPPP
Falso 	TPNPOPPP
Fambra ^	OPTPMPPP
Famerican 	TLPPQPPP
Famericano ^	NVNPOPPP
Famul 	IYOPOPPP
Famy 	VMOPOPPP
Fanchovy ^	NOOTPPPP
Fanimal 	JSRPQPPP
Fanko 	OOTPNPPP
Fany 	NPNNVPPP
Fapple and	VHPPTPPP
Fapple of	UMOPPPPP
Fapplesauce and	PSMPPPPP
Faround 	WPOPKPPP
Fas 	VPOPMPPP
Fasian 	LTOPQPPP
Fasize 	RMOONUQO
Fasparagus 	NSPPOPPP
Fat 	VOSPJPOP
Fat the	UOOPMPPP
Fate 	[MMPLPPP
Faunitbed of	WPPPPJPP
Faunitbit 	XPPPPIOP
Faunitbowl ,	NPPPONVP
Faunitbowl of	KNOOO\\MO
Faunitcan of	LOPPOWOP
Faunitcup of	LOOOO\\LO
Faunitfootlong 	NWPPPKPP
Faunitglass of	NOPPPWMO
Faunithandful ,	QPPPPLSP
Faunithandful of	LOOOO]JO
Faunitladle of	NPPPPUOP
Faunitmug of	LOPPPVPP
Faunitpacket of	JPPPPXOP
Faunitpinch of	UPPPPLPP
Faunitportion 	SPPPPIUP
Faunitside of	WPPPPJPP
Faunitslice of	MOOOOYNO
Faunitspoon ^	WOPPPLOP
Faunitspoon of	MPOPOVOP
Faunitsquare of	MPPPPSPP
Faunitstick ^	UPPPPONN
Faunittablespoon of	LOPPPWOP
Faunitteaspoon of	LPOPPWOP
Faussy 	VPLPNPPP
Fautumn 	MQTPOPPP
Favocado 	QLLPXPPP
Favocado ,	PLSPRPPP
Favocado ^	OQRPNPPP
Favocado and	OVOPLPPP
Fayam 	NYOPJPPP
Fayam ^	PNNPUPPP
Fb 	VNNPOPPP
Fb :	UKPPPPPP
Fbacon 	PNOPTPPP
Fbacon and	LXNPOPPP
Fbag ^	RPOPMOSO
Fbag of	LNPPPWOP
Fbagged 	LWOPOPPP
Fbaked 	LXLOSOOO
Fbaked ,	NNYPKPPP
Fbaked in	ZMLPMPPP
Fbakery ^	UPLPPPPP
Fbamboo ^	OPVPLPPP
Fbanana ,	RNTPMPPP
Fbanana ^	QTMOOPPP
Fbangkit ^	MOOPUPPP
Fbar 	PUOPSJOP
Fbar ^	QPOPVPKP
Fbara with	PMTPOPPP
Fbarbecue 	MRRPROPP
Fbarista ^	LPTPPPPP
Fbarley 	QQSPKPPP
Fbase 	TPNPOPPP
Fbase of	VPMPNPPP
Fbased 	MOOPUPPP
Fbasil 	TLNPSPPP
Fbasil and	SLRPOPPP
Fbatata 	PNSPOPPP
Fbatch 	UOOPMPPP
Fbath ^	UONPOPPP
Fbatter ^	TNNPPPPP
Fbattered ^	OPVPKPPP
Fbean 	QKUPPPPP
Fbean ,	PMPPTPPP
Fbean on	MTPPPPPP
Fbeansprout 	PVNPLPPP
Fbed ^	VPPPOPMP
Fbeef 	MOWPNPPP
Fbeef ^	TOKPRPPP
Fbeef and	NOTPOPPP
Fbeef or	POKPVPPP
Fbeef with	VKOOPPPP
Fbeefy 	LTPPPPPP
Fbeen 	KORPTPPP
Fbefore 	UPOPMPPP
Fbenedict 	VKOPPPPP
Fberry 	PPOPQPPP
Fbesan and	TKRPPPPP
Fbeside 	VOOPLPPP
Fbetween 	XPOPIPPP
Fbfast 	TLPPPPPP
Fbhaat 	PTQPLPPP
Fbhaat ^	PSRPLPPP
Fbig 	TMOOQKTP
Fbiscuit 	ONTPOPPP
Fbiscuit ^	UNKOSPPP
Fbit 	YPPPNKOP
Fbitter 	SJSPPPPP
Fblanched 	OTLPQPPP
Fblanched ^	OPVPLPPP
Fblanket ^	OONPTPPP
Fblood 	QJUPPPPP
Fblue 	LOTSNPPP
Fblueberry 	PPTPMPPP
Fblueberry ^	POTPMPPP
Fboba 	SNLQSPPP
Fbodega 	KUPPPPPP
Fboil with	LPPPTPPP
Fboiled ^	NNUPOPPP
Fboiled a	OUMPOPPP
Fboiled with	VPJPPPPP
Fbone in	GSVPPPPP
Fbottle of	LNPPPWPP
Fbourke 	LTPPPPPP
Fbowl 	TMOOTOOO
Fbowl _	NUPPPNPP
Fbowl of	MJPPO^NO
Fbowl with	PSOOUIRO
Fbrain 	VKPPPPPP
Fbraised 	MWQOLPPP
Fbrand 	JSPPSPPP
Fbrandy 	SNQPNPPP
Fbread 	PTNPOPPP
Fbread and	TKRPPPPP
Fbreaded 	MPVPLPPP
Fbrewed 	VNNPNPPP
Fbrewed with	UPMPNPPP
Fbrick 	TOOPOPPP
Fbrickfield ^	UPOPLPPP
Fbright 	SQOPOOPP
Fbrine ^	NONPUPPP
Fbrioch ^	OMPPSPPP
Fbrisket 	OOUPMPPP
Fbrisket ,	PPRPNPPP
Fbroccoli and	PVLPNPPP
Fbroken 	KSSPOPPP
Fbroth 	NPLRUPPP
Fbroth ,	PPOPQPPP
Fbrussel ,	SMPPPPPP
Fbry 	UPKPQPPP
Fbry and	VIRPOPPP
Fbuckwheat 	NPVPNPPP
Fbuffalo 	LPUPOPPP
Fbulgogi ^	POVPKPPP
Fbun ^	OKTPRPPP
Fbun in the	VLOPPPPP
Fburrito with	TKOPQPPP
Fbutter and	PPRPNPPP
Fbutter or	PLOPVPPP
Fbuttered ^	MZKPNPPP
Fbuttermilk 	NTOPOPPP
Fbuttermilk ^	NUQPMPPP
Fbutternut 	PKTPRPPP
Fbuttery 	VKPPPPPP
Fby the	^LOPHPPP
Fcab ^	WMMPOPPP
Fcacao ^	PPUPLPPP
Fcake 	NQMPUPPP
Fcake ^	TNMORPPP
Fcalamari 	LUOPPPPP
Fcalcium 	NOLPWPPP
Fcamel 	JVPPPPPP
Fcan 	VMOPSNNP
Fcan ^	RPPPKPTP
Fcan of	LNPPPWPP
Fcandy 	PNRPRPPP
Fcandy and	VNMPOPPP
Fcanned 	MURPNPPP
Fcaper and	PKUPPPPP
Fcappuccino 	MUPPNPPP
Fcaramelised 	TKPPQPPP
Fcarrot ,	OMSPRPPP
Fcarrot or	POKPUPPP
Fcarton of	OLPPPUPP
Fcashew and	ONTPPPPP
Fcasserole 	MLSPTPPP
Fcelestial 	LTPPPPPP
Fchaa ^	PTMPNPPP
Fchai 	RLTPNPPP
Fcharred 	SLRPPPPP
Fcharsiu ^	POTPNPPP
Fchawal ^	NTOPOPPP
Fcheese ,	PNSOQPPP
Fchef 	TONPOPPP
Fcherry on	WKOPPPPP
Fcheshire 	SMPPPPPP
Fchestnut 	LUSPNPPP
Fchewy 	TJRPPPPP
Fchicken 	LUTOOOOO
Fchicken ^	PLTSNPPP
Fchikuwa 	PTNPNPPP
Fchilled 	VKPPPPPP
Fchip and	QZGPOPPP
Fchipotle 	NLWOROOO
Fchippy 	LTPPPPPP
Fchive ^	OKSPTPPP
Fchocolate 	NPTPOPPP
Fchocolate and	PMMPVPPP
Fchocolate with	PPKPUPPP
Fchoi 	NUNPOPPP
Fchojang ^	KOWPPPPP
Fchopped 	OTNPPPPP
Fchopped ^	NPUPOPPP
Fchorizo ^	PNVPLPPP
Fchrysanthemum 	PTOPMPPP
Fchunk ^	OPPPVPLP
Fchunk of	XPOPLNPP
Fchunky 	SLUPMPPP
Fcinnamon 	TITPQPPP
Fcinnamon ^	PWLPMPPP
Fcitron 	NNVPNPPP
Fclassic 	TKOPRPPP
Fcleaned ^	MPUPNPPP
Fclotted 	PVOPLPPP
Fcloudy 	LUOPPPPP
Fclove ^	OPUPLPPP
Fclub 	MRQPPPPP
Fcoated 	MPOPTPPP
Fcoated ,	NPNPUPPP
Fcoated ^	LPNPVPPP
Fcoated in	\\OLPJPPP
Fcoating 	NPMPUPPP
Fcob 	MOOPVPPP
Fcobra ^	LUPPPPPP
Fcoco _	MSPPPPPP
Fcoco and	VJPPPPPP
Fcocoa 	TMSPLPPP
Fcoffee 	WJROOPPP
Fcoffee so	UKPPPPPP
Fcola ^	NMVPOPPP
Fcold 	TONPOPPP
Fcold ,	UNNPNPPP
Fcold _	NVNPNPPP
Fcoleslaw ^	PUNPMPPP
Fcombo 	ITPPSPPP
Fcombo ^	KPPPVPPP
Fcomfort 	VOMPNPPP
Fcompose 	LTPPPPPP
Fcon 	VPNPLPPP
Fcongee 	TKQPQPPP
Fcook in	NPNPTPPP
Fcooked 	QRQOOOOO
Fcooked ,	LOVPQPPP
Fcooked , with	NPJPYPPP
Fcooked in	\`OIPHPPP
Fcooking 	ONMPVPPP
Fcooky 	TNNPQPPP
Fcooky ,	MSOPQPPP
Fcool 	XMNPNPPP
Fcorn and	PLYPLPPP
Fcorn on the	OVKPQPPP
Fcorned 	PNUPNPPP
Fcovered 	LPOPVPPP
Fcovered in	XPNPKPPP
Fcracked 	UMPPNPPP
Fcracker ^	PNPPSPPP
Fcracker and	OSJPUPPP
Fcrackling 	XKNPOPPP
Fcrazy 	MRUPMPPP
Fcream and	NQURKPPP
Fcream of the	VLOPOPPP
Fcream or	PKNPWPPP
Fcreamer ^	PMOPTPPP
Fcreaming 	LPUPPPPP
Fcreamy 	UKRPOPPP
Fcreme 	PMSPRPPP
Fcrinkle 	NUNPOPPP
Fcrisp 	YMOOPNOO
Fcrisp ^	NROOSPOP
Fcroissant ,	QLUPNPPP
Fcroissant ^	KOPPUPPP
Fcrouton 	PVLPNPPP
Fcrouton and	PKVPPPPP
Fcrumbled ^	NPVPLPPP
Fcrunchy 	VOOPNOPP
Fcrushed 	OTQPMPPP
Fctr 	MTPPPPPP
Fcu 	LUPPPPPP
Fcubed ^	OPVPKPPP
Fcup 	LRNPWQNO
Fcup of	QLPPOTPP
Fcupcake so	KUPPPPPP
Fcurd 	PMQPSPPP
Fcurd ^	NUOPOPPP
Fcurry ^	PNMPUPPP
Fcurtido ^	MTOPPPPP
Fcustard 	VKQPOPPP
Fcut 	IRUPQPPP
Fcutlet 	OPKPVPPP
Fcutting 	VMOPOPPP
Fd 	XLOPMPPP
Fdabba 	UKPPPPPP
Fdahi ^	OWMPNPPP
Fdai 	WONPLPPP
Fdaikon 	PLWPMPPP
Fdairy 	ONMPVPPP
Fdal ,	PMSPPPPP
Fdal and	SPLPQPPP
Fdarjeeling ^	MVOPNPPP
Fdashi ^	LOVPPPPP
Fdauphinoise ^	PTNPNPPP
Fday 	JNWPSPPP
Fdecadent 	UKPPPPPP
Fdecaf , with	PONPTPPP
Fdeep 	UIPPRPPP
Fdemi 	OKSPSPPP
Fdense 	TMOPPPPP
Fdeseeded and	OPTPNPPP
Fdidnt 	\\LNPLPPP
Fdiet ^	OOLPVPPP
Fdiluted with	VPOPLPPP
Fdinner ^	WOOPLPPP
Fdip 	RLPPRPPP
Fdip ^	QMOPTPPP
Fdipped in	\\ONPHPPP
Fdirty 	MTOPQPPP
Fdog 	MPPPTPPP
Fdomino 	LVPPPPPP
Fdouble 	LMUPTPPP
Fdouble ,	KVPPPPPP
Fdragon 	MVPPMPPP
Fdrained ^	MPUPOPPP
Fdrank 	TMPPOPPP
Fdrawn 	KVPPPPPP
Fdressing ^	NNPNWPPP
Fdried 	LSQOROOO
Fdried ,	PPTPLPPP
Fdrink 	MNPPUPPP
Fdrink ^	LPPPTPPP
Fdripping with	TPPPMPPP
Fdrop 	OPPPUONP
Fdrumstick ^	PNTPOPPP
Fdrumstick and	PNLPWPPP
Fdry 	HTSPRPPP
Fdry ^	SORPMPPP
Fdulce 	PNTPNPPP
Fdurian ^	PKNPVPPP
Fduring 	SPPPMPPP
Fedamame and	PUNPNPPP
Feel on	LPVPNPPP
Fegg , madewith	PPKPVPPP
Fegg in	WLNNRPPP
Fegg on	VLNPPPPP
Fegg with	OOQPQPPP
Feggnog ,	MSPPPPPP
Feggplant 	OLUPQPPP
Felevense 	UKPPPPPP
Fenergy 	OPPOQWIR
Fenergy ) ,	PPOPPNXM
Fenergy ,	ROPPNMUO
Fenergy , then	QPPPNNTO
Fenergy ^	NOOOONSU
Fenergy and	LPPPSOTN
Fenergy of	MOPPPUPO
Fenergy \u00b6	MPPPONUR
Fenrobed in	XNOPKPPP
Fespresso 	QLRPQPPP
Fextra 	\\LLOPOOO
Fezme 	NUOPNPPP
Ffarm 	KSPPRPPP
Ffarmer 	JSTPPPPP
Ffastfood ,	PPLPUPPP
Ffat 	TMNQQOOP
Ffat ^	NNNRUPPP
Ffeather 	SMPPPPPP
Ffeta 	PNMPUPPP
Ffever 	JSUPOPPP
Ffiber 	KUPPQPPP
Ffig and	NMVPOPPP
Ffigure 	WPOOQMNO
Ffigure ^	UNOPOPOP
Ffilled 	HQOPYPPP
Ffilled , with	IPPPWPPP
Ffilled with	\\NMOJPOP
Ffillet 	NPTPQMOP
Ffillet ,	OTRPPKPP
Ffillet of	NMPPPVPP
Ffilling and	SPOPNPPP
Ffinely 	KQWPNPPP
Ffish 	QUJPQPPP
Ffish ,	OPUPLPPP
Ffishcake and	PKVPPPPP
Fflaked 	PVMPMPPP
Fflaky 	UJRPPPPP
Fflat 	NRSPOPPP
Fflavored 	MOIP\\PPP
Fflavored ,	KPPPVPPP
Fflavored ^	YOKPNPPP
Ffloss 	PNUPNPPP
Fflour 	PJVPPPPP
Ffluffy 	XIPPPPPP
Ffoam 	UJPPQPPP
Ffocaccia ^	PNOPTPPP
Ffood 	KNPPXPPP
Ffor 	VOOPMPPP
Ffortune 	KWPPNPPP
Ffragrant 	ULPPPPPP
Ffrappuccino ^	PMPPSPPP
Ffree 	WHOPSPPP
Ffresh 	NRUPLPPP
Ffresh ^	PPJPWPPP
Ffried 	LUOQROOO
Ffried ^	VOLPPPPP
Ffried in	UOQPLPPP
Ffrite 	OUOPLPPP
Ffrom the	\\ONPHPPP
Ffrothy 	WJPPPPPP
Ffrozen 	NTRONOOO
Ffruit ,	POMPUPPP
Ffruit or	PNNPTPPP
Ffry ^	NPOSQPPP
Ffry and	SRLPPPPP
Ffudge 	SMKPUPPP
Ffudgy 	SMPPPPPP
Ffull of	\\JOPKPPP
Fgalbi ^	SSKPPPPP
Fganach ^	MPNPUPPP
Fgao 	NPVPLPPP
Fgao ^	LPQPSPPP
Fgaram 	VMPPMPPP
Fgarden 	LUOPQPPP
Fgarlic ^	OSTPKPPP
Fgarlic and	PMWPLPPP
Fgarlicky 	TLPPPPPP
Fgate 	VLPPNPPP
Fgeorgia 	UOMPOPPP
Fginger and	SLTPNPPP
Fgirl 	ULPPPPPP
Fgizzard ^	MRTPMPPP
Fglass of	LSOPOUOP
Fglenfiddich 	KUPPPPPP
Fglutinous 	PKUPPPPP
Fgo 	NNPPUPPP
Fgobi 	PVKPOPPP
Fgochujang and	PMSPPPPP
Fgolden 	TMQQNPPP
Fgomen ^	LVOPNPPP
Fgooey 	TLPPPPPP
Fgot 	TNOPOPPP
Fgraham 	PJTPSPPP
Fgrande 	NOPPPWNP
Fgrande ^	OPOPMOVP
Fgranola 	LWNQNPPP
Fgranola and	RKSPPPPP
Fgrated 	NTPPNPPP
Fgraze 	LTPPPPPP
Fgreek 	MUQPNPPP
Fgreen ,	ONTPPPPP
Fgreen and	PSKPRPPP
Fgrilled 	KVTPLPPP
Fgrilled with	VOKPPPPP
Fgruyere and	PLWPMPPP
Fguacamole and	PSNPPPPP
Fguava 	PLMPWPPP
Fgujju 	LTPPPPPP
Fgula 	OLUPQPPP
Fhad 	YMOPLPPP
Fhaddock and	PLTPPPPP
Fhalf 	VKOPPPPP
Fhalf ^	PNNPTPPP
Fhalfsugar ^	MPTPOPPP
Fhalfsugar with	MPTPPPPP
Fham ^	ORLRRPPP
Fham and	MNWOOPPP
Fhandful 	OPPPKWPP
Fhandful of	LOPPPUPP
Fhangover 	VPMPMPPP
Fhannah ^	TMOPPPPP
Fharmless 	LTPPPPPP
Fhas 	VONPNPPP
Fhashbrown 	QTMOPPPP
Fhashbrown and	PSMPPPPP
Fheaped with	VPPPNPMP
Fhearty 	QLSPPPPP
Fher 	WKPPNPPP
Fherb 	SJSPPPPP
Fherby 	UKPPPPPP
Fhijiki 	PUOPLPPP
Fhint 	PWPPOKPP
Fhis 	WJPPOPPP
Fhoisin ,	PKVPPPPP
Fhoisin ^	PSQPLPPP
Fhollandaise ^	MOUOOPPP
Fholy 	MNUPPPPP
Fhome 	NWPPLPPP
Fhomemade ^	NOLPVPPP
Fhomemade _	VJPPPPPP
Fhoneycomb 	PTQPLPPP
Fhong 	MUOPOPPP
Fhot _	NWOPNPPP
Fhotdog 	RIQPTPPP
Fhotel 	SMPPPPPP
Fhummus and	KUSPNPPP
Fi 	WNOOOOOO
Ficecream 	POSPOPPP
Ficecream ^	OUMQNPPP
Ficed 	JTQPRPOP
Ficed ,	KOWPPPPP
Ficed ^	OPNTOPPP
Ficed _	OVLPOPPP
Ficed with	VNOOOPPP
Ficing 	KVRPMPPP
Ficing ^	MLTRQPPP
Ficing on the	UMNPPPPP
Fie 	UNOPNPPP
Finch 	KPPPVPPP
Fincl 	VOOPLPPP
Findividual ^	LPOPTPPP
Fingredient 	TOKPRPPP
Finnocent 	LUSPMPPP
Finside 	KUPPPPPP
Finside ^	WPOPKPPP
Finstant 	MTOOSOOO
Fitem 	QPOPMUNP
Fits 	WNNPMPPP
Fjacket 	ONNPUPPP
Fjam ,	OVOPKPPP
Fjam and	PVLPOPPP
Fjan 	TNNPPPPP
Fjapchae 	NTPPNPPP
Fjasmine 	PVIPRPPP
Fjeera 	PSLPQPPP
Fjeonju 	KQTPQPPP
Fjerseymike 	VKPPOPPP
Fjo 	WLOPOPPP
Fjr 	RSOPMPPP
Fjuice 	SOMPQPPP
Fjuicy 	XIOPPPPP
Fjumbo 	QSQPPKPP
Fjust 	YNMPNPPP
Fkadala 	PWPPIPPP
Fkaki 	OULPPPPP
Fkala 	POVPLPPP
Fkale 	TRNPLPPP
Fkale ,	ONSPPPPP
Fkale and	PKUPPPPP
Fkat ,	TPLPPPPP
Fkcal ^	YNOLOPPP
Fkebab 	SMOPQPPP
Fkena 	SMPPPPPP
Fkesar ^	OOUPMPPP
Fkey 	OOTPNPPP
Fkhus 	NPTPOPPP
Fkimchi ^	PUIPSPPP
Fkinako ^	OTQPLPPP
Fkind 	LTPPPPPP
Fkind ,	VPPPJPPP
Fkingfish 	MOUPOPPP
Fkoala 	LTPPPPPP
Fkonbini 	LUPPPPPP
Fkopi 	PUMPNPPP
Fkorean 	NXNPMPPP
Fkuah 	PVKPOPPP
Fl :	WOPPPKOP
Flamb 	MNWPNPPP
Flamb and	QQMPRPPP
Flap 	RJUPPPPP
Flarge 	LTNPNOSR
Flate 	KOPPVPPP
Flayer 	LOPPVPPP
Flayer ^	VPOPKPPP
Flayer of	YOMPKPPP
Flayered with	WPOPLPPP
Flayover in	ULPPPPPP
Fleaf 	RRUPKMPP
Fleaf ^	PTOPQPMO
Flean ,	PPUPKPPP
Flean ^	NPLPVPPP
Fleftover 	\\IMPOPPP
Flemonade ^	OKRPSPPP
Flemuni 	VLNPPPPP
Fless 	JPZPMPPP
Flettuce ^	RMRPPPPP
Flevel 	SOVPPLMP
Flife 	UNOPOPPP
Flight ,	SMLPTPPP
Flight or	OPJPXPPP
Flil 	TLPPPPPP
Flime 	QNLPUPPP
Flittle 	WNQOONNO
Floaded 	LSSPNPPP
Floaded with	VOMPNPPP
Flol ^	TPPPMPPP
Flondi ^	LVPPOPPP
Flondon 	LTPPPPPP
Flong 	JSUOPOOO
Flot of	YNLPNPPP
Flotus 	PMVPMPPP
Flouisa 	KUPPPPPP
Flowfat 	JUTPNPPP
Flowfat (	PPKPVPPP
Flowsalt ,	PPNPSPPP
Flowsugar 	MOUPOPPP
Flox 	OUMPNPPP
Flunch 	TNNPPPPP
Fluscious 	ULPPPPPP
Fm 	TPNPNPPP
Fm ^	YNNPKPPP
Fmackerel 	PPTPLPPP
Fmade 	SLSPNPPP
Fmade with	VPOPKPPP
Fmadeleine 	VJPPPPPP
Fmalt ^	MVPPMPPP
Fmanner 	KUPPPPPP
Fmargarine ^	PLMPWPPP
Fmarigold 	KUPPPPPP
Fmarinara 	PUOPMPPP
Fmarinated in	WPLPOPPP
Fmarmalade ^	MUOPPPPP
Fmarmite ^	PUPPLPPP
Fmarshmallow ^	MTMSPPPP
Fmartini ^	PMOPTPPP
Fmasala and	PPJPVPPP
Fmascarpone ^	PUKPPPPP
Fmascarpone and	ONTPPPPP
Fmash 	QRNPOPPP
Fmashed 	SRMPNPPP
Fmata 	OTQPLPPP
Fmatcha ,	RLVPMPPP
Fmattha ^	PULPOPPP
Fmayonnaise 	OPKPWPPP
Fmeal 	VMOPPPPP
Fmeal ^	MPPPTPPP
Fmeal with	JPPPVPPP
Fmeat ,	ONMPWPPP
Fmeat ^	TOKOSPPP
Fmeatball ,	PPMPTPPP
Fmedium 	KQRPPUNO
Fmedium ,	OPMPPOUP
Fmedium ^	OPMPJPZP
Fmedium _	VPOPOMOP
Fmedium with	PPWPOOKP
Fmei 	UPOPMPPP
Fmelon and	PSNPPPPP
Fmelting 	UNNPOPPP
Fmexican 	MULPRPPP
Fmicrowave 	KTPPRPPP
Fmike 	OPTPMPPP
Fmild ^	NOSPPPPP
Fmince ^	VPMMPPPP
Fminced 	LRVPNOPP
Fmini 	KXNORNPO
Fmini ,	PONPMPVP
Fmint 	PNTPNPPP
Fminus the	XONPLPPP
Fminute 	IUPPRPPP
Fmirchi 	PWMPMPPP
Fmiso 	NWNPMPPP
Fmixed ^	UPLPOPPP
Fmocha ^	PNLPUPPP
Fmomo 	POUPLPPP
Fmomo and	VKNPPPPP
Fmon 	TLPPPPPP
Fmoong 	OQUPLPPP
Fmore 	RLTPOPPP
Fmr 	ULPPPPPP
Fmrs 	VKOPPPPP
Fmsw 	MSPPPPPP
Fmtr 	LTPPPPPP
Fmuffin 	VJMPRPPP
Fmugful of	UKPPPPPP
Fmulberry 	TNNPPPPP
Fmum 	ULPPOPPP
Fmunchy 	TMPPPPPP
Fmuscat ^	LRVPLPPP
Fmustard and	OMUPOPPP
Fmutton 	RNTPMPPP
Fmy 	WMQONOOO
Fnacho ,	VJPPPPPP
Fnana 	JTSPNPPP
Fnashta 	TLPPPPPP
Fnasi 	NVOPNPPP
Fnatto 	MUOPOPPP
Fnear 	VOOPLPPP
Fneep 	PUOPMPPP
Fnegi ^	LQUPNPPP
Fnest 	YJOPOPPP
Fnewton ^	UONPOPPP
Fnip of	UKPPPPPP
Fno 	SQOOSONO
Fnon 	POMPUPPP
Fnondairy 	NNLPYPPP
Fnonfat with	KPSPQPPP
Fnoodle 	TOLOSPPP
Fnoodle in	POWPKPPP
Fnougat and	PPUPKPPP
Fnt \$	TOMPOPPP
Fnut 	OOQPSPPP
Fnut ,	RMOPRPPP
Fnut ^	SKNOUPPP
Fnutty 	WKOPPOPP
Foat ^	PMUPNPPP
Foaxaca 	OMUPPPPP
Foctopus 	MPXPMPPP
Foffice 	VKOPOPPP
Foh and	UOOPMPPP
Foil 	PMSRNPPP
Foil ^	QNKPWPPP
Foj ^	OUOPNPPP
Folive 	SQSOLOOO
Fomad 	TLPPPPPP
Fomelette 	MOPPUPPP
Fomelette ^	NTPPNPPP
Fonion ^	OOORQPPP
Fonly 	UNOPOPPP
Forange ,	RRSPJPPP
Forchard 	VLNPOPPP
Forder 	VPOPONOP
Forder #	UPPPPMPP
Foriginal with	JPSPSPPP
Fother 	LQNPVPPP
Fover 	VQTPGPOP
Foyster 	RVOPIPPP
Foyster ,	SMPPQPPP
Fp 	UMOPOPPP
Fpack of	NNPPMTSP
Fpacket 	SOOPTPLP
Fpan 	IVRPOPPP
Fpancake 	SNPPOPPP
Fpandan 	ONUPNPPP
Fpanini ^	QKNPWPPP
Fpapad 	PUOPKPPP
Fpapadum ^	PNTPNPPP
Fpapaya 	OUOPMPPP
Fpari ^	UONPOPPP
Fparmesan ^	MWOOOPPP
Fpartially 	NPPPSPPP
Fpassionfruit ^	PMWPLPPP
Fpasta 	TLOPRPPP
Fpasta ^	OKPPVPPP
Fpasta and	OTQPMPPP
Fpaste 	PPNPRPPP
Fpastel 	ULPPPPPP
Fpastry 	SOKPTPPP
Fpatty 	RNOPRPPP
Fpatty ,	SOIPUPPP
Fpayday 	UMOPPPPP
Fpea 	SJQPSPPP
Fpea in	UKPPPPPP
Fpeach 	QKTPPPPP
Fpeanut and	QNUPMPPP
Fpear and	NMQPTPPP
Fpearl 	TMQQMPPP
Fpeel 	KPSPSPPP
Fpeel ,	LPUPOPPP
Fpeel ^	KPPRSPPP
Fpeeled ,	PPTPLPPP
Fpeeled ^	NPUPMPPP
Fpeking 	TLPPPPPP
Fpepper 	WOJPQPPP
Fpepper and	OJZPMPPP
Fpeppermint 	OUOPOPPP
Fpepperoni ,	QOKPVPPP
Fpepperoni ^	PNUPMPPP
Fperfectly 	UMPPOPPP
Fperinaise ^	MTQPNPPP
Fpesto 	MPOPTPPP
Fpetit 	OVOPKPPP
Fphulka ^	MTPOPPPP
Fpickle 	OUMPOPPP
Fpickled 	LQTPQPPP
Fpie in the	UKPPPPPP
Fpiece 	VPPPMONP
Fpig 	NSQRLPPP
Fpillowy 	VLPPOPPP
Fpink 	KSUPMPPP
Fpint of	LLPPPXPP
Fpiped with	SPPPNPPP
Fpita with	NMWPNPPP
Fplain 	FYTPNOPP
Fplain ^	XNOPLPPP
Fplain and	VPLPNPPP
Fplant 	OOMPWPPP
Fplate :	PPOPTONP
Fplate with	OPOPVPMP
Fplatter with	NPOPTPPP
Fplaymade 	MSPPPPPP
Fplum 	SJPPTPPP
Fpod ^	IPUPRPPP
Fpod of	XHPPPPPP
Fpodded ^	NNTPPPPP
Fpoint 	ULPPPPPP
Fpolenta ^	NUNPOPPP
Fpomegranate ^	POSPOPPP
Fpomegranate and	PVJPPPPP
Fpopchip 	PTLPPPPP
Fpopper ^	NUOPMPPP
Fpork ^	OMTPPPPP
Fport ^	TLPPPPPP
Fportion ^	KPPPPPUP
Fpot 	PQQPUNLO
Fpot ^	OPOPNOVP
Fpot of	NNPPNWOP
Fpotato with	PLPPUPPP
Fpowder 	OONPTPPP
Fpresident 	MPPPSPPP
Fpret 	LWPPPOPP
Fprof 	TLPPPPPP
Fprotein 	RPLOTOOP
Fprotein ^	MPNPUPPP
Fpu 	MVOPNPPP
Fpudding 	WMMPOPPP
Fpudding ^	NSOQOPPP
Fpuerto 	OPNPUPPP
Fpuff 	NLTPRPPP
Fpure 	RSOPMPPP
Fpurple 	PRQPMPPP
Fquad 	LPSPQPPP
Fquartered ^	OPUPLPPP
Fquartersugar 	NPVPMPPP
Fquartersugar ^	NPUPMPPP
Fquest 	NSPPPPPP
Fquinoa and	PSNPPPPP
Fragu ^	PNNPTPPP
Fraisin ,	PPLPTPPP
Fraita ,	PUKPPPPP
Framekin of	UKPPPPPP
Framen 	SLPPRPPP
Frasam 	PUOPLPPP
Frasher 	[ILPPPPP
Frated 	VLOPPPPP
Fraw 	LURPNOPP
Fready 	HTSPRPPP
Fred 	OMUPQOOO
Freducedfat ^	PPJPVPPP
Freese and	VLNPPPPP
Frefried 	MUNPPPPP
Fregular 	OTSPMMQP
Fregular ,	NPUPNORO
Fremoulade ^	MOTPPPPP
Fremoulade and	PULPPPPP
Fremoved ^	LPPPTPPP
Frestaurant ,	QOMPUPPP
Frestaurant ^	TPKPRPPP
Frhubarb 	NVOPMPPP
Frice (	PKPPUPPP
Frice +	PPMPTPPP
Frice _	[KLPNPPP
Frice and	NWOONPPP
Frice with	KNPPYOPP
Fring 	PPPPUNNP
Frinsed 	MPUPNPPP
Frinsed ^	OPUPMPPP
Fripe 	XLMPPPPP
Frisotto 	LROPSPPP
Frm 	UONPNPPP
Froasted 	LTOOTOOO
Froasted ^	QPVPJPPP
Froasted in	VOMPNPPP
Froe 	NPVPLPPP
Frokeby 	MTPPPPPP
Froll 	QOMPTPPP
Froll and	PULPPPPP
Froll of	ZGPPPPPP
Frolled ^	SPMPPPPP
Frolled in	TPMPPPPP
Fromaine 	[HQPLPPP
Froot 	LRQPQPPP
Frose 	QJTPQPPP
Frose ,	PPTPLPPP
Froti ^	PWKPNPPP
Froux 	MPTPPPPP
Frow 	WPPPNMPP
Fruby 	UNNPOPPP
Frutabaga ^	OUNPMPPP
Frutabaga and	POTPMPPP
Frye 	RRPPMPPP
Fs 	UMPPNPPP
Fsabja 	NMUPPPPP
Fsabzi ^	PKOPVPPP
Fsaffola 	LTPPPPPP
Fsage ^	PNWPKPPP
Fsalad 	OSKPSPPP
Fsalad ,	OULPOPPP
Fsalad ^	PNROQPPP
Fsalad and	PWNPLPPP
Fsalad with	MNOPWPPP
Fsalami 	PVPPKPPP
Fsalmon 	RLOPSPPP
Fsalmon ^	NNWPNPPP
Fsalmon and	LQVPMPPP
Fsalsa and	PRLPRPPP
Fsalt ^	QQIPUPPP
Fsambal ^	OSTPJPPP
Fsan 	TMNPRPPP
Fsandwich 	QRMPPPPP
Fsardine 	LTPPPPPP
Fsardine on the	WIPPPPPP
Fsauce 	SOOMQPPP
Fsauce ,	PMOPUPPP
Fsauce ^	NMOSTPPP
Fsauerkraut 	LVPPOPPP
Fsauerkraut ^	NVNPNPPP
Fsausage and	NPVOMPPP
Fsausage in	OIXPQPPP
Fsauteed 	SUIPPPPP
Fsauteed _	MTQPNPPP
Fscalloped 	MSPPPPPP
Fschmear of	UKPPPPPP
Fscone ,	QMRPPPPP
Fscone with	LVOPPPPP
Fscooped 	RSOPLPPP
Fscooped with	NNUPOPPP
Fscrambled , or	OPLPUPPP
Fsea 	PJPPWPPP
Fsea ^	WNMNOPPP
Fseared 	LTPPQPPP
Fseasoning ^	QOLOUPPP
Fseed 	NOLPWPPP
Fseed ^	QJRPRPPP
Fseed of	VJPPPPPP
Fseltzer ^	PUOPLPPP
Fsemi ^	MMUPPPPP
Fseparately ^	UPPPKPPP
Fserving of	OMPPPUPP
Fset 	LNOPXPPP
Fset with	UPPPLPPP
Fshady 	UKPPPPPP
Fshaped 	PMOPTPPP
Fshatteringly 	TMPPPPPP
Fshell ^	GPQSUPPP
Fshell with	VPOPLPPP
Fshelled 	MRRPPPPP
Fshelled ^	PPUPLPPP
Fshihlin ^	VNPPLPPP
Fshort 	TKPPRPPP
Fshort and	UNNPOPPP
Fshortcake 	NQNPSPPP
Fshot 	PPOPVLOP
Fshredded 	MTRPMPPP
Fshrimp ,	PMXPLPPP
Fside 	PTMPRNOP
Fside of	UONPOQOO
Fsilky 	WJPPPPPP
Fsimmered in	YONPKPPP
Fsimmered with	UPNPMPPP
Fsimple 	RMOPRPPP
Fsingle ^	VPPPKPPP
Fsixinch ^	OPOPNPUO
Fsixinch with	PPOPMPTP
Fsizzling 	WKOPOPPP
Fskin 	NOVPNPPP
Fskin ,	LPOPVPPP
Fskin ^	HOOUTPPP
Fskinless 	OONUOPPP
Fskinless ^	NOKWQPPP
Fskinless with	MPPUOPPP
Fskip ^	OTPPOPOP
Fskip the	XMOOOOOO
Fskipped the	VNNPNPPP
Fskyr 	LWOPNPPP
Fslaw and	PSMPPPPP
Fsleigh 	LPPPTPPP
Fslice 	NPOPULSP
Fslice of	NKOPN]MP
Fsliced 	NURPLPPP
Fslimfast ^	PRLPRPPP
Fslow 	RTNPMPPP
Fsmall 	ORPOMSMS
Fsmall ^	LOPPJOYR
Fsmall with	OPOPONUP
Fsmashed 	NWMPMPPP
Fsmoky 	TISPPPPP
Fsoaked 	OQSPLPPP
Fsoaked in	UPOPMPPP
Fsoda ^	PKUOPPPP
Fsoft 	OMWPOPPP
Fsoft ^	TPJPRPPP
Fsoftened ^	PPUPKPPP
Fsome 	XLNPOPPP
Fsomeone 	UOOPMPPP
Fsoup 	VLNQOPPP
Fsoup ^	NOOQTPPP
Fsoup madewith	VMPPMPPP
Fsoup with	MSUOMPPP
Fsourdough 	PTNPNPPP
Fsourdough with	ONOPTPPP
Fsouth 	KUPPPPPP
Fsoy ^	PMWPMPPP
Fspaghetti ^	PMMPWPPP
Fspear ^	OPPPTPMP
Fspice 	VLOPPPPP
Fspiced 	SKSPPPPP
Fspicy 	NPTOPOPP
Fspicy with	KPUPPPPP
Fspinach 	ONPPTPPP
Fspinach ^	NRSPMPPP
Fsplash 	PPPPNUMP
Fsplash of	PPOPOUMP
Fspray of	TLPPPPPP
Fspread 	ISPPUPPP
Fspread ^	LNSPSPPP
Fspread and	MPPPSPPP
Fspread with	YOPPHPPP
Fsprinkle 	OVPPONOO
Fsquare ^	SPPPRPLO
Fsqueezed 	WNOPMPPP
Fstale 	KPUPPPPP
Fsteak and	RLPPRPPP
Fsteamed 	LYMPOPPP
Fsteamed ^	PNVPMPPP
Fsteamed with	WOMPMPPP
Fsteaming 	WIPPPPPP
Fsteeped in	UPNPNPPP
Fstew ^	RMMPUPPP
Fstewed 	MXMPOPPP
Fstill 	[MLPMPPP
Fstir 	WPNPKPPP
Fstirfry ^	PKOPVPPP
Fstirfry with	VPOPKPPP
Fstomach 	UPQPJPPP
Fstone ^	KMVSPPPP
Fstoned ^	OPUPLPPP
Fstore ^	WLOPPPPP
Fstrawberry 	MNSPSPPP
Fstrawberry ,	PSNPOPPP
Fstrawberry and	PSNPQPPP
Fstring 	OSMPQPPP
Fstrip of	UOOPLRPP
Fstroopwafel 	MUPPOPPP
Fstuffed 	LSOPRPPP
Fstuffed with	WOMPNPPP
Fstuffing and	PMTPPPPP
Fstyle with	KPPPVPPP
Fsu 	LVNPPPPP
Fsub ^	PLVPNPPP
Fsubway 	JWPPPPPP
Fsugar ^	QOPRNPPP
Fsugar on	PSSPIPPP
Fsugarfree (	OPKPWPPP
Fsugarfree _	NVKSOPPP
Fsugarfree with	JPXPOPPP
Fsummer 	NVQPLPPP
Fsun 	SKRPPPPP
Fsunday 	TNOPOPPP
Fsundried 	PMRPRPPP
Fsuper 	JWQPOPPP
Fsurf and	LTPPPPPP
Fsushi and	KUPPPPPP
Fsweet ,	YKNPPPPP
Fsweet and	LQXPLPPP
Fsweetened with	VOIPRPPP
Fsyrup 	SQJPRPPP
Ft 	UKNPRPPP
Ftabouli 	PRSPLPPP
Ftajin 	NVOPLPPP
Ftajin and	PVJPPPPP
Ftall 	KOPPOXPP
Ftamarind 	PUKPPPPP
Ftangy 	WLOPOPPP
Ftart ,	UMPPOPPP
Ftawa 	JRPPTPPP
Ftea 	TLMPSPPP
Ftea :	UKPPPPPP
Ftea and	IVPPQPPP
Ftea with	HYOPPPPP
Fteh 	PULPPPPP
Ftelur 	PXLPMPPP
Ftemperature ^	MPPPSPPP
Ftender 	VOMOPOOO
Fthat 	QORPNPPP
Fthick 	PSUOQKNO
Fthickened with	VPNPLPPP
Fthigh ,	LOTPSPPP
Fthin 	QTSPPJPO
Fthinly 	NPTPNPPP
Fting ^	KVOPPPPP
Fto 	VONPNPPP
Ftoast .	TLPPPPPP
Ftoast and	MVMPQPPP
Ftoasted 	FVTPQOPP
Ftoasted , with	POVPKPPP
Ftoasted ^	VOLPOPPP
Ftoasted with	MOUPOPPP
Ftoasty 	XHOPQPPP
Ftoffee 	QLSPPPPP
Ftoffee ^	OPUPLPPP
Ftofu _	OQLPTPPP
Ftomato and	NPOPUPPP
Ftopped with	TOMPRPPP
Ftopping ^	IPRRSPPP
Ftorn ^	PPVPKPPP
Ftouch the	VPPPOLPP
Ftraderjo 	NVOPOOPP
Ftricep 	SMPPPPPP
Ftrimmed and	OPUPMPPP
Ftriple 	JSRPRPPP
Ftteokbokki 	MXKPQPPP
Ftube 	UPPPLPOP
Ftully 	JVPPPPPP
Ftuna in	PJVPPPPP
Fturkey 	MXPPLPPP
Fturkey ,	OMUPOPPP
Fturkey ^	VPKPPPPP
Fturkey on	TNPPNPPP
Fturnip 	OQUPKPPP
Ftwice 	KUPPPPPP
Ftwining 	LTPPPPPP
Ftzatziki ^	OUQPLPPP
Fuh ,	TOOPOPPP
Fume 	OQTPLPPP
Funcooked ^	NPTPNPPP
Funder 	VOOPLPPP
Funsweetened 	LUOQOPPP
Funsweetened ,	PPNPRPPP
Fupper 	LTPPPPPP
Fvanilla with	JPWPNPPP
Fveal 	LRUPNPPP
Fvegan 	HSSPRPPP
Fvegetable 	MTRPNOPP
Fvegetable ,	PIPPXPPP
Fvegetable with	PPVPJPPP
Fvegetarian 	MVOPNPPP
Fvelvety 	TMPPPPPP
Fvenison 	NRPPPPPP
Fvermicelli 	PJTPSPPP
Fwafer 	OPVPLPPP
Fwas 	YNOPKPPP
Fwashed and	MPUPOPPP
Fwater 	UKLPVPPP
Fwater ,	MTMPSPPP
Fwater ^	QNUOMPPP
Fwater and	PMUPNPPP
Fwe 	VNPPLPPP
Fwedge of	LLPPPYPP
Fweight ,	TPPPLPPP
Fwell ,	UPMPNPPP
Fwfh ^	SOOPOPPP
Fwheat ,	PPUPLPPP
Fwheat , with	PPMPSPPP
Fwheat ^	LOSPSPPP
Fwhey 	OUNPOPPP
Fwhich 	VPOPMPPP
Fwhile 	UPOPMPPP
Fwhipped 	ISSPRPOO
Fwhite 	LQTPSOOO
Fwhite ^	OOMPVPPP
Fwhitebait 	OUNPNPPP
Fwhiz and	MPUPNPPP
Fwhole 	RRQOPLRO
Fwhole ^	LPWPQPLP
Fwhole or	OPMPUOPP
Fwholefood 	SLPPQPPP
Fwholemeal 	KVTONOOO
Fwholesome 	VJPPPPPP
Fwide 	NPUPOPPP
Fwife 	LQPPUOPP
Fwine 	SMMPSPPP
Fwing 	QRKPRPPP
Fwing ,	QNRPOPPP
Fwiv 	UNOPNPPP
Fwow 	LTPPQPPP
Fwrap ^	UMOPOPPP
Fwth 	VNNPMPPP
Fy 	VPLPNPPP
Fyam 	PMVPNPPP
Fyellow 	JSXPLPPP
Fyellow ^	PPJPVPPP
Fyerba 	JTRPPPPP
Fyoajung ^	UOPPLPPP
Fyoutiao ^	NWQPJPPP
Fyoutiao and	PKUPPPPP
Fyupdduk 	MSPPPPPP
Fzero ^	MPLPXPPP
Fzi 	VLOPOPPP
Fzone 	UNOPNPPP
F\u4e0a\u73ed\u6478 	TLPPPPPP
F\u4e1d ^	NONPVPPP
F\u51bb\u67e0\u8336 	PVMPMPPP
F\u5206 	OOLPVPPP
F\u5473 ^	OPLPVPPP
F\u5634\u8fb9\u8089 ^	PUNPMPPP
F\u5976 	NPPSOPPP
F\u5988\u5988 	UKPPPPPP
F\u5c0f\u9f99\u867e 	XKPPMPPP
F\u62cc\u996d ^	PUPPKPPP
F\u663c the	UKPPPPPP
F\u7c89 ^	MOPOTPPP
F\u8089\u677e ^	PTPPLPPP
F\u8150\u76ae 	OPSPNPPP
F\u83dc 	NOOPVPPP
F\u8981 	TPOMPPPP
F\u8d70 	UOOPMPPP
F\u8d70\u8471 ^	LOOWNPPP
F\u91cc 	VONPNPPP
F\u98df\u3079\u3061\u3083\u3063\u305f ^	UOPPLPPP
F\u98df\u5497 	VNPPMPPP
F\u997c ^	MTOPPPPP
F\u9985 ^	VONPMPPP
F\u9999 _	MPOSPPPP
F\u9ed1 _	KUPPPPPP
F\ub9db 	MPOPUPPP
F\uc57c\uc2dd 	TLPPPPPP
G #0.002 	VMPPOOPP
G #0.02 with	TPPPPITP
G #0/00 	QMQOOVNO
G #0/00 ^	NOOOPOTS
G #01 	MOPOOWPO
G #01 stop	[OPPPGPP
G #01 with	TPPPOLQP
G #01size 	NNPPPUPP
G #01size ^	OPPPPOSP
G #02 	OOPOPVOO
G #02 colon	PQPPTLPP
G #02 comma	UPPPOJTP
G #02 stop	ZOPPOOIP
G #02 with	OPPPQIWP
G #02size 	NLPPOWQP
G #03 	OOOOQSOO
G #03 colon	WOPPOMOP
G #03 comma	ROPPNLUP
G #03 with	MPPPONWP
G #04 	LQQOQSQO
G #04 colon	WNPPQMOP
G #exact 	TNOOPVKO
G #exact and	OPPPOKYO
G #exact comma	NOOONJ[Q
G #exact line	OPPPOMXO
G #exact stop	QOPPOMUO
G #exact with	QPPPOKTR
G #unit 	OOPONYNO
G #unit ^	QOPONNRS
G #unit and	NNPPONXO
G #unit colon	MJPPPWRP
G #unit comma	ROOPOJYN
G #unit with	ROPPQIUP
G #w0 	ROROPTMN
G #w0 and	MPOPONUT
G #w0 comma	PPOPOMVP
G #w0 stop	WPPPOPJP
G #w0 with	MPOPPMVS
G #w1 comma	WPPPPLNP
G #w1 with	UPOPOMRO
G #w2 	NRPOQSNQ
G #w2 comma	VPPPOKPP
G #w2 stop	UPPPPMNP
G #w2 with	MPOPNMZP
G a stop	YPPPPIOP
G a with	ORPPUFUP
G aunit 	QNOONZMO
G aunit ^	PPPPPMQS
G aunit and	MOPPONWP
G aunit comma	SOPPPJSR
G chatter 	UTPNQMMN
G chatter colon	]DPPPOPP
G chatter comma	SMPOTOPP
G chatter with	eNPOAOOO
G chatter() 	RVPONMOO
G chatter(- 	RXPOOLNN
G chatter-- 	PMQOYNNO
G detail 	MYNNVLNN
G detail colon	TJPPRPPP
G detail comma	VFRQSOOO
G detail line	PKWOOPPP
G detail stop	WMMOPPPP
G detail with	lLFPDPOP
G detail() 	QWONQMNN
G detail() ^	OTMOTPOO
G detail(- 	NYROQLMM
G detail(- and	LVPPMPPP
G detail-- 	OLPN[NNO
G energy 	OMPPRTJT
G energy ^	OOOPOORT
G energy comma	QNOOMLYP
G energy line	LPPPMMYR
G energy stop	XPPPOLSJ
G food() 	UWRNLMMN
G food() ^	PRQRQONO
G food() and	GUWOROOO
G food() colon	PMNPVPPP
G food() comma	NSONXNNN
G food() line	HWJRVPOP
G food() stop	YNMOOOOO
G food() with	ITONZNOO
G food(- 	N\\RNQKLM
G food-) 	SRQOQNNN
G food-) and	OPOOWOOO
G food-) colon	RKLPWPPP
G food-) comma	SKIN\`NNO
G food-) line	OKKO]OOO
G food-) stop	TKOPTPPP
G food-) with	OJPPYOOO
G food-- 	PNON\\NMN
G food-- with	OLMPYPOP
G food1 	QTSNPMNO
G food1 ^	PPNPTPOO
G food1 and	QNNOVOOO
G food1 colon	KPOPWPPP
G food1 comma	RLOPUPOP
G food1 with	\`KPOHOOO
G food2 	VSPONMNN
G food2 and	LQROUNOO
G food2 comma	NPNOXOOO
G food2 stop	UMSNNOPP
G food2 with	TTNONOOO
G food3 	TURNNMNN
G food3 colon	POLPVPPP
G food3 comma	HTMPYPPP
G food3 line	PPIPXPPP
G food3 stop	TKPPRPPP
G food3 with	JPUPRPPP
G measure 	NPNNPZMN
G measure ^	NOPPQNSQ
G measure and	ONPOVMQO
G measure colon	TNOPUMOP
G measure comma	RPOOTJSN
G measure line	PPOPNOVP
G measure stop	XPPPRKMP
G measure with	SOUPNKRO
G measure() 	NMOOQYON
G measure() comma	SUOOLNPO
G measure() with	PSOOTIRO
G measure(- 	NXPORNNN
G measure-- 	ONNOYONO
G milk() 	JZNOSNOO
G milk(- 	MTPOSNOO
G milk-) 	ONOOWOOO
G seller 	LZPOQMOO
G seller colon	ZFPPPPPP
G seller comma	TPOPMPPP
G seller with	RMSPOPPP
G seller() 	JYSOOMOO
G seller(- 	NWROOMOO
G unknown1 	XPQNPMNN
G unknown1 with	]MOOJOOO
G unknown2 	UPQORMNO
G unknown2 and	KQOPWPPP
G unknown2 stop	WNOPNOPP
G unknown2 with	dNLOGOOO
G unknown3 	XNQOQMNN
G unknown3 and	LNSOUOPP
G unknown3 comma	J[ONPOOO
G unknown3 line	I[OPOOPP
G unknown3 stop	RUOOMOPO
G unknown3 with	QPOPQOPP
Gand #01 	LPPPOUQP
Gand #02 	QOOPOUNO
Gand #03 	OOPPOUOP
Gand #04 	POPPNTOP
Gand #exact 	NONPO\\KO
Gand #unit 	MONOO\\MO
Gand #w0 	PONOOVNR
Gand #w1 	LOPOOWPO
Gand #w2 	QLOONXOO
Gand a 	TOOOMRPO
Gand asize 	OPPPOTOP
Gand aunit 	ROOONVNO
Gand chatter 	URSOLNOO
Gand chatter with	VOLPRPPP
Gand chatter(- 	ONSOTOOO
Gand detail 	PTTOMOOO
Gand detail comma	ONKPZPPP
Gand detail with	XMIPRPPP
Gand detail(- 	OQOOTOOO
Gand energy 	PSPPNVLN
Gand food() 	PILO]OOO
Gand food() and	RXOPHPPP
Gand food() stop	PTSOJPPP
Gand food() with	QKOOWPPP
Gand food(- 	OQPPSOOO
Gand food-) comma	PMMOXOPO
Gand food-) with	ORQPOOPP
Gand food-- 	NOMOZNOO
Gand food2 	UKNOTOPP
Gand food3 ^	QNTPOPOP
Gand unknown1 	YNPOLOPP
Gand unknown2 	UROOMOOO
Gand unknown3 	TNROOOOO
Gand unknown3 ^	OOUPNPPP
Gcolon #00 	VNOPOOOO
Gcolon #01 	PPOPTQLP
Gcolon #02 stop	OPPPOMUP
Gcolon #04 	VOOPRLOP
Gcolon #exact 	QPPPPTKQ
Gcolon #exact comma	PPPPPNSP
Gcolon #exact stop	NNPPOOWO
Gcolon #unit 	PPNPP\\HP
Gcolon #unit line	PPPPPLTP
Gcolon #unit stop	OOOPPKYP
Gcolon a 	MPPPPTPP
Gcolon chatter 	XNPOMOOO
Gcolon chatter(- 	SJUPOPPP
Gcolon detail 	POUOMPPP
Gcolon detail stop	KNXOQPOO
Gcolon detail with	UPNPNPPP
Gcolon detail(- 	ONXPMPPP
Gcolon energy stop	OPOPPMXM
Gcolon figure 	RNOPRPPP
Gcolon food() 	SNTOMPPP
Gcolon food() comma	PMXOOOOO
Gcolon food2 comma	LPWPNPPP
Gcolon food3 comma	OOVPLPPP
Gcolon food3 stop	OPOPSPPP
Gcolon measure 	VOOPMOPO
Gcolon measure(- 	PLVPOPPP
Gcomma #0/00 	MONOOUSO
Gcomma #01 	NOOOOWPO
Gcomma #02 	PNOOOSQP
Gcomma #02 with	OPPPPMSP
Gcomma #exact 	QOOOOWLO
Gcomma #exact ^	OOOPOMUR
Gcomma #exact comma	RPPPPMRP
Gcomma #unit 	RMPON_FM
Gcomma #unit ^	NPOPPMTS
Gcomma #unit comma	OOPPPIVS
Gcomma #unit with	PPPPPKVP
Gcomma #w0 	PNPOPULS
Gcomma #w0 line	NPPPONWO
Gcomma #w1 with	WPPPOMNP
Gcomma a 	SOOOMQQQ
Gcomma aunit 	QNOONYMO
Gcomma aunit comma	NPPPOMVP
Gcomma aunit with	OPPPPKVP
Gcomma chatter 	[LSNMNNN
Gcomma chatter and	OPVPKPPP
Gcomma chatter with	PONOUPOO
Gcomma chatter(- 	MZSOKONO
Gcomma detail 	WROOKOOO
Gcomma detail ^	MNRPTPPP
Gcomma detail and	RORPMPPP
Gcomma detail comma	KM\\OPOOO
Gcomma detail with	SMOQRPPP
Gcomma detail() and	SNSPLPPP
Gcomma detail() with	PONPTPPP
Gcomma detail(- 	PVSOMOOO
Gcomma energy 	QOOOOXNL
Gcomma figure 	WNOONPOO
Gcomma food() 	XLXNIOOO
Gcomma food() and	MQQOUOOO
Gcomma food() colon	OTMPQPPP
Gcomma food() comma	N^KONOOO
Gcomma food() with	PG\\POPPP
Gcomma food(- 	OVTOMNNN
Gcomma food(- with	OXKPNPPP
Gcomma food1 	XMPOOOOO
Gcomma food1 with	UNOPNPPP
Gcomma food2 	WOTOKOOO
Gcomma food2 ^	MNSPSPPP
Gcomma food2 and	ONKO[POO
Gcomma food3 	RRTOLOOO
Gcomma food3 ^	NNOPUPPP
Gcomma food3 with	OOWPKPPP
Gcomma measure 	VMNOMSOP
Gcomma measure comma	KOVPUMOO
Gcomma measure with	OPRPNMUO
Gcomma measure(- 	OUROMOOO
Gcomma seller(- 	NYNONOOO
Gcomma unknown1 	SNPOROOO
Gcomma unknown2 	UOSOMOOO
Gcomma unknown2 ^	MOUPOPPP
Gcomma unknown2 comma	TPMPPPPP
Gcomma unknown2 with	]OHONOOO
Gcomma unknown3 	^HPONOOO
Gcomma unknown3 comma	J_OOLOOO
Gline #02 	MOPOOXNO
Gline #02 colon	VPPPPLOP
Gline #02 stop	YPPPPJOP
Gline #exact 	NOPPO[JO
Gline #unit 	ONOPPXNO
Gline a 	NPPPOUPP
Gline aunit 	NOPPPVOP
Gline chatter 	YMOOMOPO
Gline chatter(- 	NWQOMOOO
Gline detail 	QUNPLPPP
Gline detail(- 	OZOOLOOO
Gline food() 	PULPQPPP
Gline food() ^	OSQPOPPP
Gline food() and	PWKPOPPP
Gline food() colon	OVMPOPPP
Gline food() line	OSTOMOOO
Gline food(- 	OZOOLOOO
Gline food(- and	PVMPNPPP
Gline food3 stop	VMOPOPPP
Gline measure 	OOOPOXNO
Gline measure colon	UPPPPMOP
Gline measure(- 	OVNPOPPP
Gline seller(- 	OVOOOOOO
Gline unknown3 ^	MUOPOPPP
Gline unknown3 line	L[NOOOOO
Gstop #01 	LOOOSULR
Gstop #02 	KOPPPXPP
Gstop #03 	JPPPPWOP
Gstop #exact 	OOPPP^FO
Gstop #exact line	PPPPPLUP
Gstop #unit 	NNOOO[MN
Gstop #unit line	PPPPPLVO
Gstop #w0 	NOOPOWNN
Gstop #w1 	IPPPOUTP
Gstop a 	NPPOOTQO
Gstop aunit 	KOOOP[MO
Gstop chatter 	ZMPOMOOO
Gstop chatter(- 	M\\MOMOOO
Gstop detail 	QVKOPPPP
Gstop detail(- 	PXOOMOOO
Gstop energy 	OPPPPVNN
Gstop energy ^	PPPPPPMT
Gstop food() 	TPOOPOOO
Gstop food() ^	NSNPRPPP
Gstop food() stop	N^JOLOOO
Gstop food(- 	PXOOMOOO
Gstop food(- and	PUMPNPPP
Gstop measure comma	NOMPROVN
Gstop measure(- 	OVLPPPPP
Gstop unknown1 	UOOOQOOO
Gstop unknown3 stop	MYNONOOO
Gwith #01 	MOOPOYMP
Gwith #02 	UOOPOSLO
Gwith #exact 	NOOOO]KO
Gwith #unit 	PNMOO]KN
Gwith #unit ^	UOPPPQMN
Gwith #w0 	OPOOOWMN
Gwith #w1 	POOOOWNO
Gwith #w2 	LMOOO[PO
Gwith a 	WOOOQNOO
Gwith aunit 	SNNONWNO
Gwith aunit ^	SPPPSMNP
Gwith chatter 	TNRORNOO
Gwith chatter ^	UMRONPOO
Gwith chatter and	UOOPNPPP
Gwith chatter comma	WMROLOOO
Gwith detail 	PPUNQNOO
Gwith detail() 	PNVOOOOO
Gwith detail(- 	OQWOONOO
Gwith figure 	XNOONPOO
Gwith food() 	VLUOOOOO
Gwith food() and	QOZOLNOO
Gwith food() comma	QEXOVOOO
Gwith food() stop	SSNPMPPP
Gwith food(- 	NRYNNNON
Gwith food-) 	NOPOVOOO
Gwith food-) and	O^OPEPPP
Gwith food-) colon	PMMPVPPP
Gwith food-) comma	ONSOSOOO
Gwith food-) line	OMPPVOPP
Gwith food-) stop	OLNOYOOO
Gwith food-) with	NLYPNPPP
Gwith food1 	QSSOMOOO
Gwith food2 comma	RMSOQOOO
Gwith food3 	RSQOMOOO
Gwith food3 and	JQYPNOPP
Gwith food3 comma	QLRPROPP
Gwith measure 	SNUONQNO
Gwith measure ^	ZOOONOMO
Gwith measure(- 	ONVOQOOO
Gwith unknown1 ^	UNOPOPOP
Gwith unknown2 	SNUOMOOO
Gwith unknown2 ^	TNNOQPOO
Gwith unknown3 and	LSSPOPPP
Gwith unknown3 comma	XLPOOOOO
Gwith unknown3 stop	VMOPOPPP
Gwith unknown3 with	UMQPOPPP
H#0.000.5 	M\`KOMOOO
H#0.003 	LWPPPMPP
H#0.02 	P[JONOOO
H#0/02 	SLPPPPPP
H#01 	TVOOKPOO
H#01 (	MMRPPUPP
H#01 _	TLMPSPPP
H#01 with	OXJPOPPP
H#02 	OZQNNONN
H#02 -	USMPOMOP
H#02 :	MNTOUNOP
H#02 in -	PPPPWNLP
H#02 of	VNNPPOPP
H#02size 	UUJPOPMP
H#03 	PTPORLOO
H#03 ,	MQQPPROP
H#03 :	^NNONLNO
H#04 	RMKOYPOP
H#04 ,	LPRPPSPP
H#04 -	SPMPUKPP
H#04 :	[NOOOLNO
H#05 	PLNOWPOP
H#05 -	QPOPXLMP
H#exactg 	I^VMISMM
H#exactg +	N]LOLPOO
H#exactg ,	OYONLSMO
H#exactg , then	O\\KOMPOO
H#exactg -	PUKPPPQO
H#exactg /	NVNOOQOO
H#exactg ;	NYKPOQOP
H#exactg and	O_KOKRNN
H#exactg madewith	PJVPPPPP
H#exactg of	ZULOMLOO
H#exactg with	LVQPOPPP
H#exactg \u00b6	USMONOOO
H#exactjin 	LNPPPVPP
H#exactlb 	SVMPPLOP
H#exactml 	LO[ONOOO
H#exactml of	PTLPPPPP
H#exactoz 	JUVPNPNO
H#exactoz of	TISPPPPP
H#unitbite of	YMPPPJPP
H#unitbottle 	LTRPOPPP
H#unitbowl 	SWKPOMOP
H#unitcup 	IUVOQMPO
H#unitcup ,	OQPPPTMP
H#unitcup of	]OKONOOO
H#unitglass 	LXLROOPO
H#unititem 	MUNQOPPP
H#unititem _	TVHOOPPP
H#unitliang 	KOVPPPPP
H#unitpack 	LUPPOPPP
H#unitpack ,	VNOPNPPP
H#unitpiece 	NWNONQOP
H#unitpiece ,	MPTPOPPP
H#unitplate 	VSIONQOP
H#unitpot 	OLQPTPPP
H#unitpump 	PKWPPPPP
H#unitscoop 	LK[POPPP
H#unitscoop of	OLVPOPPP
H#unitserving 	KVLSPQOQ
H#unitshot 	KOVPPPPP
H#unitslice 	JXSONRNO
H#unitslice of	PL\\OLNOO
H#unitsquare of	OVMPOPPP
H#unitstrip of	TMPPPPPP
H#unittablespoon 	JYSOMPNO
H#unittablespoon of	PXKONPPP
H#unitteaspoon 	LTSPNPPP
H#w0a 	KWOOQPPP
H#w0half 	UPPNQOMO
H#w0half ,	WLOPOPPP
H#w0half of	WMPPPNOP
H#w0shared 	YKOPNMSP
H#w0shared with	WONPONPP
H#w0split 	VKNOPROO
H#w1 	VOSONNNO
H#w1 _	WJOPPPPP
H#w1 of the	JPRPPPUP
H#w2 	TJQOUOOO
H#w2 _	PLNPVPPP
H#w2a 	NWNONPPP
H#w2a of	VJPPPPPP
H#x2 and	OTNPOPPP
H1 	PPSPMPPP
H196 	OMLPXPPP
H2 	PPSPMSMP
H30% 	PPMTOPPP
H60 	KOOPWPPP
H^ 	QZKMJZKO
H^ -	WPPPPKPO
H^ in	SROPPLPP
H^ on	VNPPPLPP
H^ so	XKOPOQOP
H^ the	]GPPPMPP
H^ with	XJPPOPPP
Ha 	WVSMKMNM
Habout 	JLOOOSWS
Hactual 	UTOLPMPP
Hactually 	IPPPPPWP
Hadded 	MSKOTTNP
Hadobo , with	PLPPTPPP
Hafter 	WOQOQOJP
Hair 	IONP[PPP
Haka 	EM\`OPPPP
Hall 	WKLOTPOP
Halmond 	PLNPUOTP
Halmond ,	RPSPLPPP
Halphabet 	TLPPPPPP
Halphonso 	PMLPWPPP
Halso 	KTNOPTQO
Ham 	IWPPPQPP
Hamericano 	RTRPJPPO
Hamericano ,	UPNPNQOP
Hamti 	RTPPKPPP
Hanmitsu with	OLVPPPPP
Hanna 	PVOPKPPP
Hanpan 	PSSPJPPP
Hany 	HOOYQPPP
Happle 	UQNPOOOP
Happle ,	WOPPNOMR
Happle and	UJPPSQNO
Happle with	URKPPPPP
Happrox 	PPPPPPLT
Hapricot 	ONPPXPKP
Hare 	WMOPPLQP
Harepa with	OMXPMPPP
Haround 	VNUOONKP
Has 	YMPPPMPO
Hasahi 	LOLPYPOP
Hasam 	PVPPKPPP
Hasize 	TNROMORO
Hasparagus 	PYMPLONP
Hassembled 	VPPPPJPP
Hat 	mJJNOJKM
Hat the	dGKOMONO
Hate 	CPNOOS[R
Hate the	LSNPPSQP
Haunitbag of	NVNPOPPP
Haunitbed of	MVMPPPPP
Haunitbite of	]BPPPQPP
Haunitbowl of	QWOOOMOO
Haunitbox of	KQPPPPTP
Haunitcan of	OWJPPPPP
Haunitcorner of	UKPPPPPP
Haunitcup of	[JPONOOO
Haunitdash of	PTLPPPPP
Haunitforkful of	UKPPPPPP
Haunitglass of	OXNPONPP
Haunitknob of	PLUPPPPP
Haunitpack of	MUOPPPPP
Haunitpacket of	KYLPPPPP
Haunitpiece of	OVMPOPPP
Haunitscoop of	PMUPPPPP
Haunitshot of	KTRPOPPP
Haunitside of	N]GPOPPP
Haunitsliver of	OTNPPPPP
Haunittall ,	ULOPPPPP
Haunty 	TONPPPPP
Havocado ,	OLVPNRNR
Havocado and	PPRPNMSP
Havocado on	LNNPUSPP
Haway the	TNPMPPPP
Hayam 	LQOPUPPO
Hayam with	PKUPPPPP
Hbad 	VLOOPPPP
Hbag of	LVOPPPPP
Hbagel 	SSTPHMRO
Hbagel and	OTPPLQPP
Hbagel with	OYLPMPPP
Hbaguette 	TSQPJMRO
Hbailey 	UOQPKPPP
Hbakar 	QQSPKPPP
Hbake 	UOQPLPPP
Hbake ,	RPMPOOTP
Hbaked 	ITOPTORP
Hbaked in	MJ[POPPP
Hbamboo 	OPVPLPPP
Hbanana 	RPRPLQOO
Hbanana ,	PSOPLSOP
Hbao 	RMVPLRMP
Hbao and	PWPPIPPP
Hbar 	ULZPJPMN
Hbar ,	QLTPNNSP
Hbar , with	PLLPXPPP
Hbarebell 	RPXPGOOP
Hbarli 	NOMOWPPP
Hbarra and	PVPPJPPP
Hbase of	JPWPPPPP
Hbased 	PLPPTPPP
Hbasically 	JOXOPPPP
Hbasil 	PRLPRPPP
Hbath 	PTOPLPPP
Hbath with	PUKPPPPP
Hbatter 	PLOPUPPP
Hbe 	UNQPPLPP
Hbean ,	LOPPUPPO
Hbean and	ROMOTPPO
Hbeef 	NKSPVNQP
Hbeef and	OHSPWPPP
Hbeef or	POKPWPPP
Hbeef with	POKPWPPP
Hbeehoon 	WSKPKQOP
Hbeer 	MQMPUORP
Hbefore 	]MNPOLOP
Hbelvita 	PPOPOJXP
Hbeneath 	LPPPPTPP
Hbento 	SNTPKPQO
Hbento with	PKUPPPPP
Hberry 	PQNPPQMS
Hbeside 	MPPPPVNP
Hbetween 	WMTOMMNP
Hbfast 	ISPPPPPT
Hbhaat 	QVOPJPPP
Hbhaji ,	POKPWPPP
Hbhakri 	PSNPOLUP
Hbhurji of	PPPPNTNP
Hbibimbap 	QLVPNPPP
Hbibimbap with	OKUPPQPP
Hbig 	TJNOQQSP
Hbirthday 	KUPPPPPP
Hbiryani 	QSVPFORP
Hbiscoff 	LPOPVPPP
Hbiscuit 	JQPPUPOP
Hbit of	JWQPPOPP
Hbite 	PQSPKRPP
Hblack 	NPJP[POP
Hblack and	NOMPWPPP
Hblended with	PJWPPPPP
Hblini with	PVNPMOPP
Hblizzard 	PPVPIPQP
Hblood 	PPLPUPPP
Hblt with	TQLPOPPP
Hblue 	MOJP[PPP
Hboat 	PKOPVPPP
Hboiling 	SPLOSPPP
Hbone in	OOLPVNRP
Hboth 	FPTPORUP
Hbother with	WMMOPPPP
Hbowl 	TNYPDRNP
Hbowl (	VOLPORNP
Hbowl ,	SQKPPPQP
Hbowl of	ORTPLPPP
Hbowl with	NJYPOQPP
Hbowl \u00b6	NLWPOPPP
Hbraised 	PPMPTPPP
Hbraised in	LNUPQPPP
Hbran 	PVNPMOOP
Hbread 	PYNPJNQQ
Hbread , with	PINPYPPP
Hbread and	TVNOIQOP
Hbreak 	LVOPMRPP
Hbreakfast 	KVOPOPOQ
Hbreezer 	SPSPJPPP
Hbrewed with	NLXPOPPP
Hbroccoli 	PTOPLQQO
Hbroccoli ,	QRRPKPRN
Hbroccoli with	QTNPOPPP
Hbrought 	KRPPPTOP
Hbrought in	OWNOOOOO
Hbrowny 	VPPPKPPP
Hbrowny ,	UPPPNNOP
Hbrushed with	PMTPPPPP
Hbry and	RMOPQQPP
Hbuckwheat 	ONIPYPPP
Hbuldak 	PPOPWOLP
Hbulgur 	NWOPLPPP
Hbun 	TSLPLORP
Hbun ,	QOSPTONM
Hbun and	PWLONPPP
Hbun with	NQUONPPP
Hburger 	TPRPKPOP
Hburger and	RSPPKPPP
Hburger with	RMTPMPPP
Hburger with the	POLPVPPP
Hburned 	XPPPPOOK
Hburrata 	OVOPKOSP
Hburrata with	PULPOPPP
Hburrito , with	POHPXPPP
Hburrito with	PKWPOPPP
Hbutter 	PQNOSQMQ
Hbutter ,	ORPPOQNQ
Hbuttermilk 	RPSPKPPP
Hbuttery 	KTPPQPPP
Hby 	WMMOSQLO
Hby the	XNOPMPPP
Hcabbage 	RRUPGQPP
Hcabbage ,	LQUPOPPP
Hcaesar 	PHOPYROP
Hcaf 	NNOPUPPP
Hcake 	ROPPOLTP
Hcake ,	RQNPRNOP
Hcalamari 	RSNPOOPP
Hcalzone with	PLTPPPPP
Hcame with	NVKPPQPP
Hcamembert 	SRNPMOSO
Hcan 	PTOPPMPP
Hcane 	MOMPURPP
Hcannelloni 	TQPPKPPP
Hcappuccino 	SPTPLQMP
Hcappuccino with	ULPPPPPP
Hcaramel 	OJIP^PPP
Hcardamom 	MMPPVPPP
Hcarne , with	PKPPUPPP
Hcarrot 	QNXPIPRO
Hcarrot (	PPTPMPMS
Hcarrot with or	MPPPTPPP
Hcart 	MPLPWPPP
Hcasserole with	PMSPPPPP
Hcauliflower 	QKOPUOPP
Hcelery 	PQQPNQOP
Hcevich of	POUPKPPP
Hcha 	MLOPXPPP
Hcha with	TJRPPPPP
Hchai 	SOTPKQNP
Hchai with	ONSPOPPP
Hchapati 	PWOPIORP
Hcharred 	OROPQPPP
Hchawal 	SSNPLPPP
Hchawal with	PTLPPPPP
Hchawanmushi with	OLUPPPPP
Hcheddar ,	SOUPLMOQ
Hcheddar and	QIPPWPPP
Hcheese 	OPOOTMRP
Hcheese )	OPPPPOLW
Hcheese , on	OPKPVPPP
Hcheese and	NJQQXOQP
Hcheese with	MTRPNPPP
Hcheeseburger 	OPWPKPPP
Hcheeseburger and	MQPPNUOP
Hchef 	RLLPWPPP
Hchendol with	PKVPPPPP
Hcherry 	ROJPTPRP
Hchestnut 	OOTPLOSP
Hchicken 	NMSPTPPO
Hchicken +	PLPPTPPP
Hchicken ,	PMTNRPQN
Hchicken , with	PKPPUPPP
Hchicken and	OMSOSPOO
Hchicken with	OTLPQROP
Hchickpea 	PPQPPPPP
Hchikuzenni 	RTMPMPPP
Hchili 	RKLPWRNQ
Hchili with	ORNPQQPP
Hchilla 	PPPPPKUP
Hchilly ,	MPVPNPPP
Hchinese 	MMRPTPPP
Hchip 	PSPPKPSO
Hchip and	PTNPLSOO
Hchip with	PWLPMPPP
Hchipotle 	LOMPXPPP
Hchobani 	ONLPVPPP
Hchocolate 	QKEO\`PNP
Hchocolate , madewith	PPKPVPPP
Hchocolate and	SNQPQMPP
Hchop 	PSRPKOTN
Hchop with	PYIPOPPP
Hchopped 	PKSPRPPP
Hchose 	LQQPPRPP
Hchow ,	PJYPMPPP
Hchowder 	VPPPLPOP
Hchunk of	LNWPOPPP
Hchunky 	OPLPTPPP
Hchurro with	PTMPOPPP
Hchutney 	PWOPIROP
Hchutney in	TPPPPLPP
Hcilantro 	POLPTPMS
Hcinnamon 	PJHP^POP
Hclam with	POLPUPPP
Hclass with	TRJPPPPP
Hclaw 	SNSPLPPP
Hclearout 	LUPPPPPP
Hclementine 	PSPPJTPP
Hclif 	LPOPVPOP
Hcloud 	UJPPQPPP
Hcm 	JPPSRPPP
Hcoated ,	NPMNXPPP
Hcoated in	LI^POPPP
Hcocktail 	RKOPTPPP
Hcoco 	PNPPTOOP
Hcocoa 	SKNPSNRP
Hcoconut 	QKJP[PPP
Hcod with	PSJPSPPP
Hcoffee 	URNPLPPP
Hcoffee with	QTMPNQPP
Hcoke and	WPPPPJPP
Hcold 	OSPOQNPP
Hcole 	LOPPUPPP
Hcoleslaw 	PSQPLPPP
Hcombining 	NPVLPPPP
Hcombo 	ROUPJPPP
Hcon 	KOUPQPPP
Hcone ,	POKPWPPP
Hcongee 	TUMPHPRP
Hcooked 	MTPPRNOP
Hcooked ,	PTMPOPPO
Hcooked , with	PLOPVPPP
Hcooked in	NLXPOPPP
Hcooky 	SMMPQOSP
Hcooky ,	NLNPZOPP
Hcooky , with	PLKPYPPP
Hcooky with	SQSPKOPP
Hcorn on the	QOOPTOOP
Hcornmeal ,	MPKPYPPP
Hcorona with	PSMPPPPP
Hcosta 	MOOPRTPP
Hcostco 	PLPPTPPP
Hcouch 	UNNPPPPP
Hcountry 	PONPUPPP
Hcourgetti 	PWNPLPPP
Hcovered in	LL[PNPPP
Hcrab 	OLJPZORP
Hcrab with	PTMPOPPP
Hcracked 	LPPPPUPP
Hcracker and	OTQPKRPP
Hcracker with	QTMPNPPP
Hcranberry 	PLRPSPPP
Hcraving 	VLPPPNPP
Hcrazy 	PPKPUPPP
Hcream 	SJNPTPQP
Hcream of	OINPZPPP
Hcreamy 	KWOPPPPP
Hcrisp 	KXPOKSPO
Hcrispy 	OSIPVPOP
Hcroissant 	XTMPJQMP
Hcrumble 	NQOPRRNP
Hcrumble with	PTMPOPPP
Hcrumbly 	LUPPPPPP
Hcrumpet 	URPPKOPP
Hcrumpet with	NWMPNQPP
Hcrunch 	MMPPVMSP
Hcrunchy 	NPLPVPPP
Hcrushed 	POLPUPPP
Hcrusted with	PKVPPPPP
Hcrusty 	MUPPNPPP
Hcucumber 	POTPNOOQ
Hcucumber ,	OOTPNROO
Hcucumber , with	LPRPSPPP
Hcucumber with	OUNPMPPP
Hculture 	PMMPXPNP
Hcup 	PQVPHROP
Hcupbap 	POVPKPPP
Hcurd 	PJVPQPNR
Hcurry 	PSKPRTLO
Hcurry ,	QOHPYOPP
Hcurry and	RWLPKQOP
Hcurry with	OULPQPPP
Hcut 	NNOPXNPP
Hdahi 	PTPPLPPP
Hdaikon 	NSSPLPPP
Hdakgalbi 	UOOPMPPP
Hdakgalbi with	MXNPNPPP
Hdal 	STOPJQOP
Hdal ,	PRNPNQLU
Hdal and	QSRPKPPP
Hdaliya with	PMTPOPPP
Hdark 	OOLPVPPP
Hdate 	QJQPSORP
Hdaveshotchicken 	NPPPSMSP
Hday 	\\NPPTGLO
Hday in	XOKPPNPP
Hdaz 	PLMPXPPP
Hde 	OMPOVPPP
Hdeal 	QPWPHPPP
Hdecaf 	PLOPVPPP
Hdecaf ,	OOJPXPPP
Hdecaf , with	PNNPTPPP
Hdeep 	SLPPPRPP
Hdeli ,	LNTPOSPP
Hdeopbap 	WNOPMNPP
Hdevil on	MPPPTPPP
Hdidnt 	YOOPNLPP
Hdiet 	PNMPUPPP
Hdill 	PMNPUSMP
Hdinner 	HUOPQTNR
Hdinner _	IWPPPPPP
Hdinner with	RIXPOOPP
Hdip 	NTOPMSPP
Hdipped in	JYOOOQOO
Hdish 	KSPPRPPP
Hdog 	VNSPKQMP
Hdomino 	MLNP[PPP
Hdon 	\\ONPJNPP
Hdosa 	TQOPMKTP
Hdouble 	FOTPXRNP
Hdouble ,	OPTPLSNP
Hdoughnut 	UNSPIPQP
Hdoughnut with	PKVPPPPP
Hdouhua with	PVMPNPPP
Hdrank 	KPPPPTTN
Hdressing with	PPKPUPPP
Hdried 	PNLPWPPP
Hdrink 	TN\\NDPPP
Hdrink (	MPJPZPPP
Hdrink ,	OOMPVPPP
Hdrink , with	OKOPXPPP
Hdrink the	KOOWOPPP
Hdrop 	PLOPUQOP
Hdrumstick 	OTQPLNSP
Hdrumstick ,	MPJSVPPP
Hdry 	OYNOLPOO
Hdry +	PULPPPPP
Hdry ,	TTIPOPPP
Hdumpling 	PQMPNOVP
Hdumpling ,	SPMPPPRN
Hdumpling with	PULPPPPP
Hdunked in	NTMPPROP
Hdunkin 	ONOPTPPP
Hdurian 	QPOPPLTP
He .	PHYPPPPP
Heach ,	OXKPOMRP
Heat the	KOPXOPPP
Hedamame 	PXOPJSMP
Hegg 	QRTOJOQO
Hegg ,	MQUOLSNQ
Hegg , madewith	PPMPTPPP
Hegg , the	WMNPPOPP
Hegg in	QKYONPNO
Hegg on	KNQPSTPP
Hegg the	NOVPMPPP
Hegg with	QQMPPRPP
Heggplant 	SPUPIPQP
Heggplant ,	LPSPRPPP
Heinspanner ,	PMTPPPPP
Hempanada 	LPPPNPWP
Henergy 	\`JPOLOMO
Henergy (	WMPPPPON
Henergy +	OVNPOPOP
Henergy ,	TWLOONNO
Henergy , then	OTNPOROO
Henergy /	TQOPOOOO
Henergy ;	PULPOQOP
Henergy and	PUPPPLPP
Henergy on the	TOPPOPOP
Henergy \u00b6	TSMOOPOO
Henjoyed 	JNPPPYOP
Hespresso 	VLQPMPQP
Hess 	UPPPPKPP
Hevening 	SPOPNPPP
Heverything 	PNNPTPPP
Hextra 	AfDMNSUQ
Hezekiel 	NNOPVPOP
Hezme 	NVPPLPPP
Hfafda 	PTPPLPPP
Hfage 	JPJP\\PPP
Hfah 	OOUPMPPP
Hfajita 	QOKPVPPP
Hfamous 	HQOPYPPP
Hfan 	PLVPNROP
Hfarmer 	PPMPTPPP
Hfarmhouse 	PUSPKPMP
Hfastfood ,	OPNPXNNP
Hfat 	PNNPWOPP
Hfattoush with	PLTPPPPP
Hfeta 	QKPPTPOQ
Hfeta ,	PPSPMQOO
Hfiber 	OPPPUNOP
Hfigure 	MRMNXPOO
Hfilled with	IChNQOOO
Hfillet 	PSQPKLUP
Hfinely 	OONPUPPP
Hfinger ,	PRJPTNRP
Hfinish the	NOOTPPPP
Hfinished 	LPPPPQTP
Hfinished the	KQPPPPUP
Hfirst 	LRPPPPRP
Hfish 	PQLPWPON
Hfish and	POOPSPPP
Hfish with	PPLPUPPP
Hfishball 	ONUPNPPP
Hfishcake with	PUKPPPPP
Hfiveguy 	POOPVNOP
Hflake with	PSNPOROP
Hflaky 	MSPPPPPP
Hflan ,	PNMPVPPP
Hflapjack 	SPPPLMTP
Hflat 	QPKPVOPP
Hflathead 	PTQPKPPP
Hflavored 	MJQOTPVO
Hflip 	OOVPLQOP
Hflour ,	LOSPSPPP
Hfluffy 	K\\PPMMPP
Hfoam 	PIOPXNRP
Hfocaccia 	TOPPNSMP
Hfor 	[MNPNQJP
Hfor the	YMOONPOP
Hfragrant 	KVOPPPPP
Hfrancomanca 	MPPPSPPP
Hfranky with	OMUPPPPP
Hfrappuccino 	QORPJOTP
Hfree 	LQOPSQPP
Hfreekeh 	SSNPLPPP
Hfresh 	RKOPTPPP
Hfresh ,	OPMPUPPP
Hfreshly 	UMOPPPPP
Hfried 	QKMPYPOP
Hfried in	KPUPQPPP
Hfrittata 	PSPPIPSP
Hfritter 	RSNPMPPP
Hfrom 	RIYNQUIO
Hfrom the	aNFONOLS
Hfrozen 	UMMPXOKP
Hfru 	PMNPUPPP
Hfruit 	KMRPVPPP
Hfruit ,	SPMPTMPP
Hfruit and	OMNPVPPP
Hfry 	RUPPHLSQ
Hfryer 	MOOPUPPP
Hfull 	JORPNSUP
Hfull of	NLXOPPPP
Hfun 	TUMPKMRP
Hgammon 	PWOPJOQP
Hgarden 	QMNPTPPP
Hgarlic 	PNNPSPPP
Hgelato 	PPUPKOQP
Hgelato ,	PMSPOORO
Hgently 	SMPPPPPP
Hginger 	QJOPUPPP
Hginger ,	OOVPLPPP
Hgive 	UPPPPLPP
Hglace and	PTLPPPPP
Hglazed in	LOUPPPPP
Hglazed with	OKVPPPPP
Hglenfiddich 	NPPPUPNP
Hglossy 	GXQOPPPP
Hgnocchi 	USMPPPKP
Hgnocchi with	OWJPNQPP
Hgold 	NMNPYOOP
Hgolden 	LTOORPPP
Hgoldfish 	PTRPKPPP
Hgone 	UMPPPNPP
Hgood 	OLNOTRRP
Hgoreng 	SQMPPPPO
Hgoreng with	LPPPPUPP
Hgourd ) ,	MOUPOPPP
Hgousto 	POKPVPPP
Hgrabbed 	OPPPPRPP
Hgrain 	OLOPVPPP
Hgrain ,	NOMPVPPP
Hgranola 	PTQPJNRQ
Hgranola and	PTPPLPPP
Hgrape 	QNQPMPSP
Hgrated 	PKNPXPPP
Hgravy 	QQSPKPOP
Hgravy ,	QPKPUQMR
Hgreek 	OMLPXPPP
Hgreen 	OOLPYOLQ
Hgreen ) ,	MJPPYPPP
Hgrey 	QLOPWNOP
Hgrey with	PTLPPPPP
Hgrilled 	UNJPUPPP
Hgrit , madewith	PPMPSPPP
Hground 	NNMPWPPP
Hgruyere 	UMOPPPRM
Hguacamole 	PTMPOOOR
Hguacamole and	PWOPJPPP
Hguan 	PKOPVPPP
Hguava with	OVMPNPPP
Hgum 	PMUPNPPP
Hguo 	MNVPOPPP
Hgym 	KWOPPPPP
Hgyro 	PMLPXPOP
Hgyro with	QJVPPPPP
Hhad 	DPQNOTZQ
Hhad _	IWPPPPPP
Hhad the	YLMOOPPP
Hhaidilao 	NRVPJPPP
Hhalf and	PNNPTPPP
Hhalloumi 	QTPPLPPP
Hhalloumi and	PNOPTPPP
Hham ,	PRRPMPNR
Hham and	NIOP[PPP
Hhand 	MRMOUPPP
Hharissa 	POHPYPPP
Hharvest 	PKNPWPPP
Hhas 	SNUOPMNP
Hhash of	POVPKPPP
Hhashbrown 	OUNPLMUP
Hhashbrown ,	PRKPTPPP
Hhave the	VKNRPPPP
Hhazelnut 	PLKPYPQO
Hhead 	LOPPVPPP
Hhearty 	MSNPRPPP
Hheinz 	ONOPVOOP
Hheirloom 	PPMPTPPP
Hhellofresh 	PNKPWPPP
Hhes 	SPPPPNPP
Hheytea 	OMRPUONP
Hhobnob 	TSOPJPPP
Hhokke 	PVPPJPPP
Hhold the	NNMXPPPP
Hhole with	PULPPPPP
Hhome the	WLONPPPP
Hhomemade ,	NPPPPPTO
Hhoney 	OLLPYPNQ
Hhoroyoi 	POSPNNRP
Hhot 	ULOOTPNO
Hhsp 	POWPKPPP
Hhusband and	LOPPUPPP
Hi 	UMOPOROO
Hice 	NOSPRNNQ
Hicecream 	VQSPJONP
Hicecream ,	OMYPKPPQ
Hicecream with	LSPPORPP
Hicing on the	VONPMPPP
Hidli 	PNPPOJYP
Hidli with	PXJPOPPP
Hie 	KOTPPSPP
Him 	VLPPPOOP
Him on	TPPPPLPP
Hincluded 	LPPPPUPP
Hindomy 	PQQPNMSP
Hingredient 	LMTPSPPP
Hinhaled 	KPPPPUPP
Hinjera 	MVOPNPPP
Hinnocent 	PNMPUPPP
Hinnout 	NPNPUPPP
Hinside 	NNVPRMOP
Hinstant 	QKOPVPPP
Hinstant ,	LOOPVPPP
Hinstead of	TMMSOPPP
Hinto 	LMSOXPOO
Hipa ,	UPMPNPPP
His 	UJSOSLPO
His so	WMOPOOPP
Hish 	LQPPPPSP
Hit 	VMRPNOOP
Hits 	UMTONNRN
Hjagariko 	PPXPHPPP
Hjalna 	PLNPUPPP
Hjam 	TRPPNOLQ
Hjamba 	LOPPSSOP
Hjambu 	NMPPUPPP
Hjan 	WPPPPOJP
Hjasmine 	PMOPUPPP
Hjelly 	MNVPQPOP
Hjelly ,	PNMPUQPP
Hjelly and	PTPPLPPP
Hjelly on	NOVPPMPP
Hjerry 	ONNPUPPP
Hjicama 	PSPPLSMP
Hjinro 	LNOPVPPP
Hjuice ,	NRSPNPPP
Hjuice with	PKUPPQOP
Hjuicy 	MWOPNPPP
Hjumbo 	QOLPTPPP
Hjump 	LPPPTPPP
Hjust 	?P[OPSSQ
Hjust the	KVOPPORP
Hk with	OVMPNPPP
Hkadhi 	PVQPIROP
Hkahlua 	PPTPLPPP
Hkaisendon 	TPQPKPPP
Hkakigori 	PPWPIPPP
Hkala 	POMPTPPP
Hkangkong 	QSQPKPPP
Hkari 	PPOPKPVP
Hkat 	PLTPQPPP
Hkatsu 	MNNPXNQP
Hkcal 	LOPPUPPP
Hkefir 	PPSPLORP
Hkefir with	PVKPOPPP
Hkfc 	OOOPVNOP
Hkhichdi 	QTRPINRP
Hkielbasa 	PSPPMPPP
Hkimbap 	OOVPKKVP
Hkimchi 	QVMPMPPP
Hkingsmill 	NOOPUPOP
Hkiwi 	QROPLRPP
Hkiwi ,	UPNPOOPP
Hknish with	PTMPOPPP
Hkofta with	PSNPPPPP
Hkombucha 	PLXPLPPP
Hkon 	PPMPSPPP
Hkongguksu 	TPRPJPPP
Hkongguksu ,	POTPMPPP
Hkonnyaku 	NPTPNPMT
Hkopi 	NQLPVPPP
Hkorma (	UPNPNPPP
Hkueh 	QLTPPOPO
Hkun 	NNYPKPPP
Hkwayteow with	PKUPPPPP
Hl :	PUMPNPPP
Hlababdar 	PPPPPUKP
Hlaksa 	TLSPLNRP
Hlamb 	LNPPXPPP
Hlamb and	OLSPSPPP
Hlasagna 	WULPIPPP
Hlasagna with	NQKPTRPP
Hlater 	MPPPPTPP
Hlatte 	UQWQCPPO
Hlatte ,	QQPPMOSN
Hlatte and	VPPPOKPP
Hlatte with	UKTPNOPP
Hlawson 	ONOPSPPP
Hlay 	MKNPZPPP
Hlayer of	KOWPPPPP
Hlayered with	LLYPOPPP
Hlayover in	UNMPPPPP
Hleaf ,	LPTPSPNO
Hlean 	JOOPWPPP
Hleek 	NMNPVOQP
Hleek and	PNPPRPPP
Hleeuwen 	PKMPXPPP
Hleft 	TQNQPLNS
Hleftover 	KPXONPPP
Hlemak 	OMVPNPPP
Hlemak with	PUMPNQPP
Hlemon 	QJJP[PPP
Hlemon and	QLNPWOPP
Hlemongrass 	PPGPYPNR
Hlentil 	PLRPSNRP
Hless 	PPHPYPPP
Hlettuce 	OSVPJQOP
Hlettuce and	KTSPMQPP
Hlevel 	PPOPYOJO
Hlight 	OOPOUNPP
Hlight and	POLPUPPP
Hlike 	RLNOPJYR
Hlike ,	KORPOWOP
Hlime 	SMHPZPPO
Hliver 	PSTPIPPP
Hllaollao 	PPPPOOSP
Hlog 	IPPPPWPP
Hlolly madewith	LNVPOPPP
Hlong 	LONPYPPP
Hlontong 	RRRPJPPP
Hlorraine 	PRNPLPUP
Hlost 	TPPPPLPP
Hlotus 	QOKPVPOP
Hlowsugar 	QOVQHPQP
Hlowsugar , madewith	OPMPUOPP
Hlox 	KTOPRPPP
Hlunch 	MVMONQOT
Hlunch _	KUPPPPPP
Hlunch of	IWPPPPPP
Hluscious 	LVOPPPPP
Hluwei 	POUPLPPP
Hlychee 	TOMPPPPP
Hm 	FPYPRPPP
Hmac and	PMOPUPPP
Hmacaron 	SRSPIOPP
Hmacchiato 	PPUPKPQP
Hmackerel 	MTQPKTPP
Hmackerel and	PKOPVPPP
Hmackerel on	NUOPLRPP
Hmade 	F_OPPMOP
Hmade on	MOUPPOPP
Hmade with	NKXOOROP
Hmake 	ZJOPPNPP
Hmaking 	XLPPPNPP
Hmalatang 	ONXPKPOP
Hmamak 	MPVPNPPP
Hmanaged 	LPPPPQPT
Hmanchurian 	ONVPMPPP
Hmango 	OMLPYOQP
Hmango ,	UPNPMPPP
Hmango with	NTNPPPPP
Hmangu 	PVKPOPPP
Hmaple 	QLIP[POP
Hmaple and	PNNPTPPP
Hmarigold 	PKPPUPPP
Hmarinated in	NMVPPPPP
Hmarksandspencer 	LNOPWPPP
Hmarmalade 	RTPPKPPP
Hmarrickville 	UPLPNPPP
Hmartini 	UNRPOPLP
Hmasala 	SQMPPTMP
Hmash 	PVQPIQOP
Hmashed 	ONKPVRPP
Hmata 	PLMPWPPP
Hmate 	POXPINRP
Hmatzo 	LVOPPPOP
Hmayam with	PULPPPPP
Hmaybe 	LPOOOOWP
Hmayonnaise and	PKQPTPPP
Hmcdonald 	LNOPVPPP
Hme 	LQNOQVNO
Hmeal 	ZKUPMLMQ
Hmeal on	VNNPPMPP
Hmeal with	PGZPPPPP
Hmean 	MMWPPPPP
Hmeat 	MNSQSMQP
Hmeat ,	MMLP[PRN
Hmeat , madewith	LPMPWPPP
Hmeat and	LMOPYPPP
Hmeatball 	OOMPSOSP
Hmeatloaf and	PULPOPPP
Hmeatloaf madewith	PPLPTPPP
Hmedium 	LOKTVPPP
Hmee 	PMVPMOQP
Hmee with	TISPOPPP
Hmeiji 	NOOPWLPP
Hmelon 	PSLPOOSP
Hmelt 	TPQPJOSP
Hmelt on	QPSPMPPP
Hmenma 	PPUPKPPP
Hmeringue 	SNSPMPPP
Hmerlot with	VNLPPPPP
Hmian 	SOSPJPQP
Hmian with	PMTPPPPP
Hmicrowave 	MNPPRSPP
Hmicrowaved 	SPPPPMPP
Hmilk 	QPPOLPSP
Hmilk (	OOLPVOQP
Hmilk , with	PVJPPPPP
Hmilk and	RTIQNSOP
Hmillet 	PKOPVPPP
Hmince 	QTRPIQNP
Hmince and	QSRPJPPP
Hminced 	PPIPXPPP
Hminestrone 	VPPPKPPP
Hmint 	PKKPZPQO
Hminus the	CNIfOPPP
Hminute 	PMNPUPPP
Hmisfit 	PNMPVPPP
Hmiso 	ONKPXQOP
Hmisugaru with	PJVPPPPP
Hmix ,	PPNPTPPP
Hmix of	OOVPLPPP
Hmochi with	LWMPPPPP
Hmom 	ISPPSPPP
Hmomo 	NQSPMNRP
Hmore 	OTKORQQO
Hmorning 	TKPPQQPP
Hmortadella 	PSSPIPPP
Hmortadella and	PLPPTPPP
Hmostly 	KNXOPPPP
Hmozzarella 	RMQPQNQP
Hmuesli with	NXMPNPPP
Hmuffin 	SUNPKQNP
Hmuffin ,	OMLPXPPP
Hmuffin with	OSPPNQPP
Hmukbang of	UKPPPPPP
Hmuscat 	PPPPOMTP
Hmushroom 	PPQPPPLT
Hmushroom , with	OWLPNPPP
Hmussel ,	MNVPOPPP
Hmustard 	PQJPUPQP
Hmutton 	OMQPSPMS
Hmy 	ZUJNMNMO
Hnaan 	PQPPNUKR
Hnacho 	PRMPQOQP
Hnaengmyeon 	PNVPLPPP
Hnamul 	PRRPLPPP
Hnana 	TPSPJPPP
Hnando 	ONOPYNNP
Hnasi 	MZMPLNRO
Hnatto 	PWOPJPPP
Hneep 	PTPPLPPP
Hnest 	PSOPPLRP
Hnew 	WLMPRPPP
Hnibbled 	JSPPPSPP
Hnibbled on	NPPPPTPP
Hnigiri 	PSOPMMUP
Hno 	GEGlVMMO
Hno .	XOOPRINP
Hno _	IPOYPPPP
Hnonfat 	QLRPSPPP
Hnonfat (	PPLPUPPP
Hnonfat )	PMPPSPPP
Hnonfat with	PUKPPPPP
Hnoodle 	RLZPIMRP
Hnoodle ,	MLTPSPQP
Hnoodle in	RNTPONPP
Hnot 	]NLMSLNP
Hnot so	PLPPUPPP
Hnot the	TPPPPPLP
Hnow ,	WOMPPPOO
Hnugget 	NQPPMPUO
Hnumber 	VPPPRKOP
Hnut and	OJOPVRPP
Hnutty 	KUPPQPPP
Ho 	LPKPXQPP
Hoat 	TOTOMONO
Hoat and	PJRPTPPP
Hoatcake with	OXKPOPPP
Hoatmeal 	UUJPNQNP
Hoatmeal , madewith	PPLPUPPP
Hoatmeal and	VOSPKNPP
Hoaxaca 	PPJPVPPP
Hochazuke 	PLVPOPPP
Hoden 	POUPLOQP
Hoff the	UNMUOPMP
Hoil ,	RVMPLPQN
Hokonomiyaki 	NNVPNPOQ
Hold 	QNJPXPNP
Holipop 	PNWPKPPP
Homelette 	WUKPKSLP
Homelette , with	OHLP]PPP
Homelette with	OYLPLQPP
Hone 	PORPUPKP
Honigiri 	RSOPJNTP
Honigiri with	OKWPPPPP
Honion 	OPWOMOOP
Honion , with	PUKPPQPP
Honion and	OLUOQQPP
Honion in the	UPKPPPPP
Honly 	CSNPOTZN
Hopened 	SPPPPMPP
Horange 	OQNPTPNP
Horiginal 	MOOPUPPP
Horiginal with	PVKPOPPP
Hout of	\\GQOORLP
Hout of the	UPPPPPLP
Hout the	MMK\\OPOP
Hover 	BVUMOXNO
Hown 	LTOPQPPP
Hp 	UPPPPLPP
Hpachadi 	PSRPKPPP
Hpack 	SRUPHPNP
Hpacket 	MMVPNQRO
Hpadang 	SLXPLOOP
Hpancake 	TUOPINRP
Hpancake -	SSJPPPPP
Hpancake with	OZLPLPPP
Hpanera 	NOOPVOOP
Hpaper 	VOPPPLPP
Hparatha 	PTNPMLUP
Hparatha with	NVLPPPPP
Hparmesan 	PRSPLUKP
Hparmesan with	LSMPPTPP
Hparotta 	PTQPKMSP
Hpassed on the	VLOPOPPP
Hpast 	[PPPPJLP
Hpasta ,	PPSPNPPP
Hpasta , with	PMMPWPPP
Hpasta and	RTPPLPPP
Hpasta in	VPPPOLPP
Hpasta with	OQPPPPPP
Hpaste 	OUQPKQOP
Hpaste and	OMTPPPPP
Hpastrami and	PKPPVPPP
Hpastrami on	OMNPWPPP
Hpastry 	LPLPXPPP
Hpastry ,	OPNPUNPP
Hpav 	SVMPIPQP
Hpav ,	ONSPOROP
Hpav with	PIXPOPPP
Hpea ,	QPNPSPMR
Hpeach 	PNNPUOPP
Hpeach ,	YPPPMLPP
Hpeach in	OOXPKPPP
Hpeanut 	QLPOVOOQ
Hpear ,	QOUPLOPP
Hpearl 	QNMSOPRP
Hpeeled and	QOTPKPPP
Hpepero 	PPXPHOQP
Hpepper 	ROLOTPPO
Hpepper ,	QPMPSPPP
Hpepper and	RMQPQPPP
Hpepsi 	OOMPVPPP
Hper 	WPPPPPKP
Hpesto 	PONPTPLT
Hphilly 	NRMPTPPP
Hpho ,	VOLPPPPP
Hpho with	PKVPOPPP
Hphulka 	QUMPLPQP
Hpick 	PPPPWLNP
Hpickle 	OSRPLRNP
Hpickle on	PLOPUPPP
Hpickled 	POIPYPPP
Hpidan 	NOOPTPPP
Hpie ,	SIOPVMSP
Hpie with	NVNPOPPP
Hpierogi 	PTNPMPQP
Hpig in	MOMPXPPP
Hpilgrim 	PNLPUPPP
Hpillowy 	LUPPOPPP
Hpineapple ,	PNRPPPKV
Hpink 	OMOPUPPP
Hpiping 	VNOPNPPP
Hpistachio 	QNMPUPQP
Hpita 	PUPPLSMP
Hpithla 	PVPPJPPP
Hpizza 	UOOPMMSP
Hpizza ,	LOOPWOQO
Hpizza with	MMQPUPPP
Hpizzaexpress 	PMPPTPPP
Hplain 	MOPPUPNP
Hplantain 	NOUPLROP
Hplate with	OG[POPPP
Hplatter 	POXPIPQO
Hplatter with	PJWPPPPP
Hploughman with	PJVPPPPP
Hplump 	IWPPPPPP
Hpm 	LVNOPROP
Hpng 	PJXPNPPP
Hpoh 	PNLPVPPP
Hpok 	OPTPKRQP
Hpoke 	JPQPVPPP
Hpoke with	PKUPPPPP
Hpongal 	QSSPLNPO
Hpopcorn 	SSOPJQQP
Hpopcorn ,	LNNPWORP
Hpopcorn , with	OLOPWPPP
Hpopcorn and	TPPPNOPP
Hpork 	PMPOVOOO
Hpork ,	PMRPPOMU
Hpork , with	PLPPUPPP
Hpork and	OIQPXPPP
Hpork in	NMUPNRPP
Hpork with	QRLPSOPP
Hpot 	PNVPKPRO
Hpot of	PLUPPPPP
Hpotage 	QJOPVPPP
Hpotato ,	MPROSOOQ
Hpotato and	OLRPSQPP
Hpotato with	OULOPQPP
Hpotpy 	TPPPOPMP
Hpotpy with	UNRPPKPP
Hpoured 	UOPPPLPP
Hpowder 	STRPHPPP
Hprata 	SPRPKQOP
Hpre 	NPMPUPPP
Hprepared 	KOPOSTPP
Hprepped 	VJPPPPPP
Hpret 	NNNPXPPP
Hpretzel ,	MOLPWQPP
Hpringle 	QOUPJPPP
Hprotein 	SNWPQMLO
Hprovolone 	NOVPKPSP
Hprovolone ,	MOSPOSMQ
Hpudding 	XPKPOPOP
Hpudding ,	OOTPNORO
Hpuff 	OQUPJNSP
Hpuff ,	PQLPSPPP
Hpuffed 	PPKPUPPP
Hpulao 	OVOPLSMP
Hpupusa with	LUOPPPPP
Hpuree 	PWNPKNRP
Hpuri 	NVRPJORP
Hpurple 	POMPTPPP
Hput 	JRQOPPPS
Hput in	KOSPPTPP
Hputtu 	PWOPIPPP
Hqingtuan 	PNTPNMSP
Hqty 	JPPPPPWP
Hquartersugar 	OPWQJQPP
Hquesadilla ,	UPJPQPPP
Hqueso with	PSMPPPPP
Hquest 	OMNPVPPP
Hquinoa 	OPSPNOQP
Hr -	OPPPWKOP
Hradish 	QQUPJPPP
Hraita 	SUNPKTLP
Hramen 	NQUPKPQP
Hramen in	VOOPPMPP
Hramen with	PLSPPRPP
Hramyeon with	PSMPOQPP
Hraspberry 	PNLPVSNO
Hratatouille of	PPUPKPPP
Hravioli 	PQRPMNRP
Hreading 	WMMPPPPP
Hready 	JPNPYPPP
Hreally 	VPOPNPMP
Hred 	SKNOYPNP
Hreese 	LPOPYPLP
Hregular ,	SPPPPLSN
Hregular with	PUKPPPPP
Hrelished 	KPPPPVPP
Hrendang 	SOMPPPPP
Hresist 	KPPPPVPP
Hrestaurant 	NNTPMPRP
Hreuben with	MMTPPRPP
Hrhubarb 	PWPPIPPP
Hrhubarb and	OIQPWPPP
Hrib and	MPLPWPPP
Hrice 	RUSPHMRP
Hrice +	RRNPNPPP
Hrice ,	PQQOMPMT
Hrice , with	OHKP_PPP
Hrice and	OUQPLROO
Hring 	OVSPHQPP
Hripe 	JUSPOPPP
Hrisotto 	WPQPHQPP
Hristretto 	OPVPLPOP
Hrm 	VPPPPPJP
Hroasted 	ONJPZOPP
Hroasted with	PUKPPPPP
Hroll 	ORSOISQP
Hroll and	OUPPNOPP
Hrolled in	MJ[POPPP
Hrolled with	PKVPPPPP
Hrooibo 	PKPPUPPP
Hroot 	PJLP[PPP
Hrose 	PMJPYPPP
Hroti 	SUNPKPQP
Hrotten 	VKPOPPPP
Hroughly 	MPPPRPSN
Hround 	IQUPQPPP
Hround ,	MPPPPNUP
Hrum and	PIMP[PPP
Hrutabaga 	STOPKPPP
Hrxbar 	PLUPOPPP
Hryvita with	OWMPNOPP
Hs 	KVOPPPPP
Hsaba 	NQLPUPPP
Hsabzi 	PPTPLTJR
Hsad 	ITPPPSPP
Hsage 	OMMPXPPP
Hsage ,	PPPPPPTM
Hsagu 	UROPNPMP
Hsakura 	PPKPUPPP
Hsalad 	SPROMRNO
Hsalad ,	QQIPUSOO
Hsalad , madewith	NPHPZPPP
Hsalad , with	SOIPVPPP
Hsalad madewith	RNVPLOPP
Hsalad on	LPNPWPPP
Hsalad with	PHYOQPOP
Hsalami 	PUSPIPPP
Hsalmon 	RMOPTRNP
Hsalmon _	MNOPVPPP
Hsalmon with	PVKPOPPP
Hsalt 	PJKP^ONP
Hsalted 	PNMPWPPP
Hsalty 	NOOPVOOO
Hsambar 	PUMPNPQP
Hsamgyetang 	SORPKPQP
Hsan 	MMMWSPPP
Hsandwich 	TTPPIPPP
Hsandwich ,	TKPPPPQO
Hsandwich , on	PPLPTPPP
Hsandwich and	STOPLOOP
Hsandwich madewith	RNSPOPPP
Hsandwich on	MLTPTPPP
Hsandwich the	WPOPLOOP
Hsandwich with	MI\\PLTNP
Hsandwiched with	OLVPPPPP
Hsardine ,	NPUPLPPP
Hsardine in	PPVPKPPP
Hsardine on	PKPPUPPP
Hsashimi 	MQOPROSP
Hsauce 	RRQPJSLS
Hsauce ,	RPKOWPMR
Hsauce /	PTMPOPPP
Hsauce _	KOOPWPPP
Hsauerkraut 	PRQPKQQP
Hsausage 	MQMPTPQP
Hsausage ,	LQTPOQOP
Hsausage and	OITPTQOP
Hsavoured 	MPPPPTPP
Hsay 	TLOPPOVM
Hsayur 	NLNPWPPP
Hscallion ,	RPSPNNPP
Hscone 	TSOPLOOP
Hscoop 	NMSPRPPP
Hscooped with	PRNPPPPP
Hseafood 	MMNPXPPP
Hseasoning 	LRMPTSNP
Hseat 	WOPPPMMP
Hsecond 	LQOPQOTP
Hseed (	MNVPPPPP
Hsent 	IWPPPPPP
Hserving of	I]NPONPP
Hsesame 	PMHP\\POQ
Hset 	MPYPLOOP
Hset with	PJYPOPPP
Hsev 	POUPLPPP
Hseveneleven 	PLOPVPOP
Hsh 	WPPPPKOP
Hshake 	ROXPGSLQ
Hshandy ,	UPPPPMOP
Hshaobing with	PUNPMPPP
Hshaved 	PNKPWPPP
Hshepherd 	PPIPXPPP
Hshot of	PMUPNPPP
Hshredded 	POKPVPPP
Hshrimp 	ONOPUOQP
Hshrimp ,	SNRPMRNP
Hsiakap 	OOPPXOLP
Hsicilian 	PMNPUPPP
Hside 	LPOPVQPP
Hside of	N[IPPPPP
Hsiggi 	ONLPWPPP
Hsilky 	MUPPOPPP
Hsilver 	PONMUPPP
Hsimmered in	OMTPPPPP
Hsince 	WNNPOPOO
Hsingle 	KNOPQQVP
Hsirloin 	PSSPLRMP
Hsiumai 	OTOPKRQP
Hsixinch with	OJWPOPPP
Hsize of	UPPPPLPP
Hsized 	JPPPPURP
Hskinless 	PVPOKPPP
Hskinless ,	MQMPUPPP
Hskip the	NMNXOPPP
Hskipped the	VHNWOPPO
Hskyr 	SSPPJPOP
Hsliced 	OPJPXPPP
Hslider 	OPVPMOOP
Hslow 	QOMPTPPP
Hsmall 	MLMOQPUT
Hsmall with	PVJPPPPP
Hsmoky 	LVMPQPPP
Hsmoothy 	WPSPFROP
Hsmoothy ,	QTOPLPPP
Hsmoothy , with	OPMPWOPP
Hsmoothy with	OIYPNQPP
Hsnack 	OTOPPLNT
Hsnacked on	JWNPPSOP
Hsnap 	RMRPOSMP
Hsnapper 	PWOPJPPP
Hsnapple 	PJOPVPPP
Hsoaked in	RKUPOPPP
Hsoba 	PQSPLMSP
Hsoba with	TIVPPMPP
Hsoft 	KROPUOPP
Hsome 	DcNOMPPP
Hsoreen 	OPNPXPLP
Hsorry 	LPPPPNWP
Hsotteok 	TPPPLPPP
Hsoup 	YUPPCVLN
Hsoup and	UQOOKSOO
Hsoup madewith	NMWPOPPP
Hsoup with	PKXPMQOO
Hsoup with the	OLWPPPPP
Hsour 	TLIOYPPP
Hsour with	PKVPPPPP
Hsourdough with	OVMPNPPP
Hsoy 	NMLP[NNR
Hsoyjoy 	POTPNPPP
Hspaghetti 	SRPPKNQP
Hspam 	ROPPNMSP
Hspice 	OMLPXPPP
Hspicy 	RSJPQPPP
Hspilt 	YNPNPMNP
Hspinach and	RHQPUPPP
Hsponge 	SPSPLPPP
Hspread 	QPPPOTMP
Hspring 	RMMPUPPP
Hspritzer of	POTPLPPP
Hsquash 	UQMPLQOP
Hsquash with	RVJPOPPP
Hsquid 	RSNPNPOP
Hst 	WJNPTPMP
Hstarbuck 	ONNPQPTP
Hstart with	MPPPPSPP
Hsteak with	PULPPPPP
Hsteamed 	PNOPTMSP
Hsteamed in	XOJPPPPP
Hsteaming 	KOPPOWPP
Hstew with	QMWPKPPP
Hstick 	OTRPIPRP
Hstill 	WPMPONPP
Hstirfry 	QNKPVQOP
Hstole 	HPPPPYPP
Hstore 	NKLP[PQP
Hstraw 	POIPWPPP
Hstrawberry 	TLIPYQNO
Hstrength 	NOQPTPNP
Hstrip 	PNUPNPPP
Hstrip ,	PPKPUPPP
Hstrip of	LQSPPPPP
Hstroopwafel 	PUPPJPRP
Hstudded with	PLUPPPPP
Hstuffing ,	PPKPUPPP
Hsuan with	PSNPPPPP
Hsub 	RNQPLOTP
Hsubstitute ,	OPLPVPPP
Hsubway 	OPPPVOMP
Hsuch 	WPPPPIPP
Hsuey ,	MROPSPPP
Hsugar 	ONPQUNOO
Hsugar with	OVLPPPPP
Hsugarfree (	MPLPWPPP
Hsugarfree with	PULPOPPP
Hsultana 	PVOPKPPP
Hsun 	SLOPSPPP
Hsunbite 	NTSPLPPP
Hsundae with	PLTPPPPP
Hsunny 	KTPPSOPP
Hsuper 	RNKPYOOP
Hsushi 	QOKPYNOP
Hsushi ,	KPPPUPPP
Hsushi with	VLOPPPPP
Hsuya 	PVNPLPPP
Hsweet 	NPDPaOPP
Hsweet ,	UKPPPPPP
Hsweet and	NNHP]PPP
Hsweetened 	PNOPRPPP
Hsweetened with	MMPPWPPP
Hswiss 	SLSPOPPP
Hswiss on	LOOPUPPP
Hswordfish with	PULPOPPP
Hsyrup 	QPSPJQPP
Ht 	RPPPTLOP
Htabbouleh 	UQOPJPPP
Htable 	UPPPPLPP
Htaco 	LPRPQOSP
Htahini ,	KPRPTPPP
Htaiyaki 	POUPLPPP
Htake 	PPPPUPLP
Htall 	MWPOONPP
Htam 	TMVPIPQO
Htamago 	PPWPIPPP
Htamagoyaki 	OUOPMSMP
Htang with	PMSPPPPP
Htangy 	NSROMPPP
Htart 	TPNPNQOP
Htartare 	OVOPLPPP
Htawa 	PKPPVPPP
Htea 	UMUOLPOO
Htea with	RTOPLPPP
Hteddy 	PMSPMPSP
Hteishoku 	OMWPMPPP
Hteishoku with	PKUPPPPP
Htelur 	LPMPZONP
Htempeh 	STNPLPPP
Htender 	NTOPMOTP
Htequila 	PTSPJPPP
Htexa 	OOLPVPPP
Hth 	TMPPPQNP
Hthai with	PMSPPPPP
Hthali 	QSOPLROP
Hthali with	OHXPPPPP
Hthalipeeth with	PRNPOPPP
Hthat 	MSUOPNNP
Hthem 	VMMPPPPP
Hthepla 	OVOPLPPP
Hthere 	VPPPPJPP
Hthi with	SPPPPMPP
Hthick 	MPIP[PPP
Hthin 	PSIPVOPP
Hthin with	PVJPORPP
Hthose 	RQSPPNMP
Hthrough 	GORPPXNS
Htianbula 	WPMPLPPP
Htikka 	PLMPVNTP
Htill 	YPPPPKMP
Hto 	WKKPPSOP
Hto the	[LLOOPOP
Htoast 	SZKPHORP
Htoast ,	VOLPNSNQ
Htoast and	RXNPHQOP
Htoast with	Q[GPMQPP
Htoasted 	ONJPZPPP
Htoasted , with	OVNPNPPP
Htoasted with	PXIPPPPP
Htoasty 	QRTPKPPP
Htofu , madewith	PPJPVPPP
Htofu _	MKOPYPPP
Htofu and	RQRPLPPP
Htofu with	PRKPSPPP
Htogether 	LPPPPTNR
Htokyo 	PLNPWPPP
Htomato 	LQOPSQQP
Htomato _	OJOPXPPP
Htomato and	QKSPRPPP
Htomato in the	WOKPOPPP
Htomato on	OMQPSPPP
Htoo 	YNKPOPPP
Htook 	NKPPPPWP
Htopped with	LUMORRPP
Htorn 	KOUORPPP
Htortelloni with	PULPPPPP
Htortilla 	POPPRNQP
Htortilla ,	MOVPOPPP
Htotal 	VLMPQPMR
Htouch the	UKNSOPPP
Htraderjo 	ONNPVPOP
Htraybake of	PPTPLPPP
Htrimmed and	NOVPNPPP
Htriple 	OOKPXPPP
Htrout ,	OROPQPPP
Htteokbokki with	TIUPOPPP
Htteokguk with	PKVPPPPP
Htuna and	PMQPRPPP
Hturkey 	NOOPTQOP
Hturkey ,	NOSPNRPP
Hturkey and	PLQPTPPP
Hturkey on	UOTPMMPP
Hturnover or	MNPPVPPP
Htype of	PPPPPPPP
Htzatziki 	PVOPLPPP
Hudon 	URSPJPMP
Hufit 	OPPPUPMP
Huh 	GQPPPXPP
Hultra 	LRLPVPPP
Hum 	ITQPPSPP
Humaibo 	PMYPKPPP
Hunadon 	QPSPLPPP
Huncrustable 	OMXPLPPP
Hunder 	LQUOOSNN
Huni 	MPPPSPPP
Hunwrapped 	MPPPPSPP
Hup with	PSMOORPP
Hupma with	PLTPPPPP
Hupon 	JPPPPVPP
Huppittu 	QTOPLPPP
Hur 	TPMPOPPP
Hus 	KUPPPTMP
Husual 	HTUPPPPP
Hvada 	NVOPLNTP
Hvada with	OVLPOPPP
Hvalley 	NPNPTOPP
Hvanilla 	QMKPXOQP
Hvanilla with	OVKPQPPP
Hvegan 	QPNPRPOP
Hvegetable 	QLRPUPKR
Hvegetable (	POKPUPPP
Hvegetable ,	LLMP]ONR
Hvegetable with	PXHPPPPP
Hvermicelli 	PJOPWPPP
Hvicky 	PMOPUPPP
Hvieja 	PUMPOPPP
Hvodka 	SLTPNPPP
Hvodka with	PKVPPPPP
Hwafer 	SMTPMPOP
Hwaffle 	WQPPJPNP
Hwaffle with	NULPORPP
Hwalker 	PNWPKPPP
Hwalnut ,	SSOPKMSP
Hwant 	XQOPPIPP
Hwanted 	YIPPPOPP
Hwas 	KRTONSQN
Hwasabi 	PIPPWPPP
Hwatched 	XNOPPLPP
Hwatching 	WPMPPMPP
Hwater 	QQOPQRMP
Hwedge 	SUNPIPQP
Hweek 	VPPPPLOP
Hweetbix 	TQMPOORP
Hweighed 	LNWPPOQO
Hwell 	IPRPQPUO
Hwell ,	MPPPPPUO
Hwendy 	MPOPVQNP
Hwent 	ZMPPPKPP
Hwere 	JUROPRON
Hwheat 	OTOPONSP
Hwheat , with	PONPTPPP
Hwhey 	NOUPJOTP
Hwhile 	VPLPOPPP
Hwhipped 	ONLPYPPP
Hwhite 	QMJPZPNP
Hwhite ,	SQQPKSNO
Hwhole 	SLLPYQNN
Hwholemeal 	PQMPTPPP
Hwholemeal ,	OPNPVNRN
Hwine 	RONPSNQO
Hwine and	QPRPMPPP
Hwine with	QNSPNPPP
Hwing 	OPQPLQSP
Hwing and	PVQPJPPP
Hwithout 	DNIhOOPP
Hwithout the	KMK]PPPP
Hwonton in	MOVPOPPP
Hworth 	SPPPPMPP
Hworth of	NVNOPPPP
Hwrap 	YSNPFQPO
Hwrap ,	SROPONOP
Hwrap with	SKVPNOOP
Hwrapped in	JL[POPPP
Hxian 	RSPRIPPP
Hy 	LNVOPPPP
Hyakitori 	PQUPIPPP
Hyakult 	LQPPVRMP
Hyellow 	PLNPWPPP
Hyen 	VPPPNPMP
Hyerba 	LPPPTPPP
Hyochi with	PVKPOPPP
Hyogurt 	OURPKQOO
Hyogurt and	NUQPLPPP
Hyogurt with	QXFPPQPP
Hyolk 	QOSPLPPP
Hyorkshire 	LPOPUPPP
Hyour 	TNMPSPNP
Hytf 	PPUPKPPP
Hzongzi 	PMUPNPPP
Hzosui with	PLUPPPPP
H\u4e24\u9938\u996d 	PLYPLPPP
H\u4e4c\u9f99\u5976\u8336 	PPTPONOP
H\u5364\u8089\u996d 	QROPNNRP
H\u5496\u55b1\u9e21\u8089\u996d 	TPPPPPLP
H\u5510\u626c\u3052\u5b9a\u98df 	PPTPPLPP
H\u591a\u8089\u8461\u8404 	OPSPNPPP
H\u5988\u5988 	SMPPPPPP
H\u5c0f\u9f99\u867e 	KUOPPPPP
H\u6392\u9aa8\u4fbf\u5f53 	RLWPNNPP
H\u6cb9\u6761 _	PPUPLPPP
H\u6d77\u5357\u9e21\u996d 	TLPSNPPP
H\u706b\u817f\u901a\u7c89 	PTOPMPPP
H\u7092\u9752\u83dc 	PRPPNRNP
H\u70b9 	WOOOOPMP
H\u70e7\u8089 _	PMNPUPPP
H\u756a\u8304\u7092\u86cb 	RTNPLQOP
H\u7c73\u7c89\u6c64 	PVNPLPPP
H\u82b1\u751f\u539a\u7247 	PVPPJPPP
H\u841d\u535c\u7cd5\u52a0\u86cb 	PPPPPVKP
H\u86cb\u997c with	PVKPOPPP
H\u8981 	NNPUPPPP
H\u8c2d\u4ed4\u7c73\u7ebf 	MOWPLPPP
H\u8d70 	KOOWPPPP
H\u9178\u5976\u7897 	POUPLPPP
H\u91cc 	YOHOPPPP
H\u98df\u5497 	KPPPPRSP
H\u9c7c\u9999\u8089\u4e1d 	UPLPOPPP
H\u9ec4\u7116\u9e21\u7c73\u996d 	QMVPLPPP
I #0.002	ULOPQPPP
I #0.03	WJOPPPPP
I #0/02	VKPPPPPP
I #01	OULOPJXO
I #02	VQNPNKSO
I #03	YRNPOHPP
I #04	[OLPNKOQ
I #05	WMLOQQPO
I #exactg	H\\QNQLPO
I #exactkg	WLPPNPPP
I #exactml	IVSPNPQP
I #unitbag	OLRPSPPP
I #unitblock	MOUPOPPP
I #unitbottle	LLNOZPPP
I #unitbowl	MRPPQROP
I #unitglass	NWOPMPPP
I #unititem	LVMPPORP
I #unitpack	OOKPXPPP
I #unitpacket	NKRPUPPP
I #unitpiece	RMKPWOQP
I #unitplate	JNWPQPPP
I #unitportion	PTOPMPPP
I #unitslice	LXOPONPP
I #unittablespoon	OXPOLOPO
I #unitteaspoon	O\\KPKPPP
I #w0half	OVPOLNSO
I #w0shared	JQOPUPQP
I #w1	WLSOLHVQ
I #w2	QNOPOTNP
I #w2a	ULPPQPPP
I #w3	WNOPRMMP
I #w4	\\OOPMJOP
I #w5	XOPPPLNP
I #x1	MRPPQPQP
I #x2	JUIPYPPP
I 5%	KSPPRPPP
I a	^RLOLKOO
I abv	VPLPNPPP
I achar	PUMPOOQP
I added	JQMRYOOO
I after	KXKOONVP
I ah	JVPPPPPP
I aioli	PVMPNPPP
I aka	MLOPXPPP
I alien	KPPPUPPP
I all	QPMPROLU
I almond	HQQOQWOO
I also	JVPPPPPP
I altogether	NPPPPMOX
I am	XLPPNPPP
I americano	PSKPPNTP
I apple	MSQOMUOO
I are	ZJOPNPPP
I arugula	RSLPOPQP
I as	VQNPLPPP
I aside	TMPQPNPP
I asleep	WOOPOMPP
I at	MWPNQKRP
I aunitcup	XOOPLOPP
I avocado	QNLOL_LO
I ayam	NTNPPPPP
I b	WOPPPOLP
I baby	RPOPMRRP
I babybel	IRNPOXPP
I bacon	TOOOPPNO
I bad	YPPPPIOP
I bag	TKNPNRUN
I bagel	JJPOXWNO
I baguette	QIMP[POP
I bajji	OTNPOPPP
I bake	LUOPSNPP
I baked	OKRPQWMP
I ball	OOQPRPPP
I balsamic	PSPPMPPP
I banana	NJROM\\NO
I banh	TNPPQNPP
I bar	NXHOTOOO
I bara	NPOPPWMP
I barbecue	PORPROPP
I barley	LPUPPNRP
I base	LNXPOOPP
I bath	UMPPNPPP
I batter	OLYPMPPP
I battery	UKPPPPPP
I bc	JTOQOPRP
I bean	QSTOMNOO
I because	LROSPPPP
I beef	NLXOROPO
I been	HVSPPPPP
I beer	RVOPOLOP
I before	NSOPROMR
I belly	QJXPMPPP
I benne	MTPPPPPP
I bento	QKOPUNPS
I beside	QPTPLPPP
I between	LLZPOPPP
I bhaji	RRQPKPPP
I bhindi	RLOPSPPP
I bing	NQVPKPPP
I biscoff	QPSPKQPP
I biscuit	NPMPVKTP
I bit	VISPOOPP
I bite	KROPUPPP
I bitter	PMVPNPPP
I black	K[PPJPQP
I blackberry	OSOPNSNP
I blonde	RNOPQTLP
I blue	PQOPPTLP
I boat	LMWPPPPP
I boiled	QMPOKWQO
I bok	PVOPMNQP
I bone	LNOPSTPP
I boot	TLPPPPPP
I bottle	QMSPKOTP
I bowl	NHLPWOVS
I box	YIMPSQNP
I brain	VJPPPPPP
I braised	QORPMPQP
I break	TJPPSPOP
I breakfast	TLOPRPMS
I breezer	NPPPPVLP
I brioch	PIQPUSOP
I brisket	MQKPWPPP
I britannia	LPPPPUPP
I broccoli	RQOPMQQP
I broccolini	PRPPNNSP
I broth	LO^OJOOO
I brought	[GPPNPPP
I brown	NQOPRTLP
I browny	WMNPSNMP
I bubble	MNSRQNRP
I buck	WOOPONNP
I buckwheat	VPNPOMPP
I bulked	MSPPPPPP
I bun	JLTOWQOP
I burger	HPPPXRPP
I burned	ZOPPOLOM
I burrito	NPRPTMOP
I butter	NZQOMONO
I buttermilk	PNOPPUOP
I by	[MMOMQMQ
I cabbage	PWNPNMQP
I cafe	LSQPOQOP
I cake	QKROVNOP
I camembert	TKRPOPPP
I candy	XKOPRMPP
I cappuccino	SMOPPQOO
I caramel	KPOPWNRP
I cardigan	TLPPPPPP
I carrot	PPUPMOPP
I cart	XLOPNPPP
I cashew	MNQPQTOP
I casserole	PKOPWPPP
I cauliflower	ONPPSROP
I cereal	PSKPUOOO
I chaan	VOMPNPPP
I chai	PVKPNPQP
I chance	UMPPPMPP
I chapati	VIPPOXJP
I char	VKOPOPPP
I chart	TLPPPPPP
I cheddar	KSRPPSMP
I cheese	LUSPRLNP
I cheeseburger	NWOPPLOP
I cheesecake	RLOPRPPP
I cheong	MKYPPPPP
I cherry	NSPOMTOP
I chicken	LOTNXQKN
I chili	LPUPOPQP
I chinese	STMPLPPP
I chip	MRPPPTNO
I chocolate	MOSOTRLO
I chowder	NULPRPPP
I chunk	LRQPSPOO
I chutney	M[MPKNRP
I cider	PSPPMPPP
I cig	JVPPPPPP
I cilantro	SOOPOPQP
I class	XLOPNPPP
I clementine	JOPPPWPP
I clif	OOPPPSPP
I club	NNPPTQPP
I coated	MKWPSOOP
I cob	PRNPOIWP
I cocktail	OPVPJROP
I cocoa	NNXPOPOP
I coconut	LTSPQNOP
I coffee	O\\OOLMOO
I cola	OTSOOLOO
I cold	XLQOPKPP
I coleslaw	RJRPQPPP
I colour	QTPPPKPP
I combo	IWPPSPNP
I con	NXPPJPPP
I concentrate	KPTPQPPP
I congee	JUNPTOPP
I cooked	TMNPOMTQ
I cooky	JVQPPPPO
I corn	ISQQPVNP
I counter	WJPPPPPP
I course	VPPPOLPP
I couscous	MUNPPPPP
I covered	OKVPPPPP
I crab	MOVPOTLP
I cracker	J[JOPRPP
I cranberry	PMVPMPPP
I crayfish	LOOPQUPP
I cream	NTPSOMOO
I creamy	OTMPSMPP
I creme	KNQQTQPP
I crisp	IQNOSXOO
I crispbread	LSPPOSOP
I crispy	SPTPMLPP
I croissant	JPNPWSOP
I crumbed	ONUPNPPP
I crumble	PNMPUPPP
I crush	SMSPMPPP
I crushed	NRTPLROP
I crust	FTVOYKNO
I cucumber	MSMPNTQP
I cumberland	MPPPPUOP
I cup	ROKPQRQP
I curd	RNSPNNRP
I cure	TPPPLPPP
I cured	PQSPLPPP
I curry	LTMOSROO
I custard	NRPPPULP
I cutlet	OPXPJPPP
I dahi	QRMPRJRP
I daikon	NWRPJOPP
I dal	OSTPMNQP
I dan	MVOPOPPP
I dark	MUNPOSNP
I day	VNOPQNOP
I de	ONUOOPPP
I decadent	KPPPPVPP
I deep	JPPPPVPP
I defatted	NPPPSPPP
I degree	PSTONNNO
I delicate	MPPPPTPP
I didnt	QMQPQNRP
I digestive	QPPPPRMP
I dinner	^HNPOPON
I dip	QTIPSOOP
I dipped	KNXPQOOP
I dipping	OWKPPPPP
I dirty	KTPPPQPP
I donne	LPPPPLXP
I double	KNLRVPPS
I dough	PLSPQQOP
I down	WOPPQLNP
I dpo	VPPPOMNP
I dressed	SKTPNPPP
I dressing	NKQQUQPP
I dried	MMNPVTOP
I drink	MMOPXPOP
I drive	VLOPPPPP
I dry	KNPPSMXO
I duck	MNUPORPP
I dulce	JVPPPPPP
I durian	LSPPRPOP
I dusted	VJPPPPPP
I ea	PPPPPJWO
I each	PPPPNH\\O
I easy	MSWPIQPP
I eaten	NONPUPPP
I edamame	NTRPIQRP
I egg	JTUOOTMO
I eggplant	NJVPPRPP
I energy	VUIOPLOQ
I episode	ZPPPPGPP
I espresso	PJQPRSPP
I euro	XPPPPKMP
I everything	JPPPUROP
I f	XOPPPJOP
I fat	KOQSTLRP
I fear	LPPPUPPP
I feb	UPPPPKPP
I fever	VPPPPLPP
I fibre	TPPPPRJP
I fig	QVOPLPOP
I figure	ZKNOPJTP
I filled	GSSOUMRO
I filling	LMWPPPPP
I fishcake	VLOPOPPP
I flatmate	VJPPPPPP
I flavored	NJ[PNOPP
I flight	VMPPPNPP
I floor	VOPPPNOO
I floss	OWIPQPPP
I flour	JKUPSUNP
I fluffy	JPPPPWPP
I foam	OQKQTPPP
I focaccia	KTOPQPPP
I for	SRLNVLNP
I fork	WPPPPJOP
I frappuccino	OPNPWLPP
I freekeh	TPNPOPPP
I freezing	TLPPPPPP
I french	RMPPQSNP
I fresh	RRTPMMOP
I fried	RPMONWNO
I friend	XOOPOJNS
I frijole	VPOPKPPP
I from	RRPOPOPO
I frosty	OUOPPONP
I frozen	MOPPSWLN
I fruit	OSOOUKPO
I fry	SVMPNPNO
I fryer	MTPPOPPP
I full	KVRPNLRP
I garden	QLLPTTOP
I gave	UNSPMOPP
I gazpacho	ULPPPPPP
I gin	IRPPRTOP
I glace	PKUPPPPP
I glass	QNNPMQTP
I glazed	ONNPTRNP
I go	JPPPVTMP
I god	MWPPPLPP
I gomen	PVQPHPPP
I good	MPPPOSRP
I goreng	NYMPLPPP
I got	YIOPOPPP
I gouda	KVPPOPPP
I gourd	PMQPTPPP
I grain	NWPPUGOP
I grand	LOPPPUPP
I grape	RNOPLTPP
I grapefruit	KSRPORPP
I gravy	NUVPINPP
I greek	UMOPQPOP
I green	NVMPQOOP
I grilled	PLPPRQRP
I ground	GYQPPOPP
I gruyere	PNTPOQOP
I gs	LOPPNWPP
I guacamole	VMOPNPPP
I guava	OPVPMNPP
I gum	LZPPPJPP
I gummy	LTPPQPPP
I gyoza	KSMPOWOP
I h	\\OPPOHOP
I had	cKNOJNNO
I haddock	QLSPPPPP
I hair	TLQPPPPP
I halloumi	LTPPPRPP
I ham	MOSOROQP
I hand	QSOPSKNP
I happy	TPPPPLPP
I harvest	LTPPPPPP
I hashbrown	KROPNWOP
I haul	UKPPPPPP
I have	TMRPOPPP
I hazelnut	NQOPTOPP
I head	JTTPNPPP
I height	TOMPPPPP
I her	OPPPPVMN
I herb	PPWPIPPP
I herring	VMMPOPPP
I hetbahn	OPOPPQQP
I hill	[OIPMPPP
I home	UTOPNLOP
I homemade	TLPPQPPP
I honey	QTPPJQQP
I hoop	OWLPNPPP
I hot	RMQORPOO
I hour	QVPPNLOP
I hr	UNPPNOPP
I hrs	_NPPOIKP
I hummus	SRNPLROP
I i	ZOONMNPP
I ice	JNYPPQNO
I iced	GWNRTRMO
I icing	NJRPVPPP
I idli	PNOPRRPP
I ikan	OVMPNQOP
I impit	PMSPPPPP
I included	POTPMPPP
I infused	MSPPPPPP
I ingredient	PZPPPFPP
I inside	MJXQQPPP
I into	ROXPIOPP
I ipa	MPMPVQPP
I is	^JLOOOOO
I ish	NOOPONRU
I island	JXOPPOPP
I italian	ISQPRRPP
I item	TOQPOPNP
I jamba	MPPPPTPP
I jambalaya	TKOPQPPP
I jan	UMNPPPPP
I ji	LVNPPPPP
I job	RNPPPPPP
I juice	MTNOTPNO
I juicy	KPPPPUPP
I ka	SUMPKPPP
I kaiser	NPPPNUPP
I kcl	JPPPPPST
I ketchup	OTNPNOQP
I khichdi	NVOPNOPP
I khus	NPTPOPPP
I kia	PKWPOPPP
I kinako	PUMPNPPP
I kind	QNRPONRP
I king	SRJPQPPP
I kiss	TPNPNPPP
I kitkat	MRPPPQPP
I kong	KTPPPQPP
I kopitiam	NPMPUPPP
I kuai	ZPPPOMKP
I kueh	NOPPPXKP
I kurma	OTMPOROP
I la	TLPPRNPP
I lamb	ONRPPQPP
I lane	]OIPKPPP
I large	NNRSPPPP
I lassi	OWLPMPPP
I later	TNNPPORO
I latte	MOROXOMO
I layer	GWQPQPPP
I leaf	KTSPPPOP
I lean	LPPPTPPP
I leek	MOTPQPPP
I left	UPPOPMQM
I leftover	YKNPOPPP
I lei	LTPPPPPP
I leicester	PMTPOPPP
I lemon	OUQOPNOO
I lemonade	TRLPMROP
I length	SNPPRMPP
I lentil	MSRPOPOP
I lettuce	PSTPJNQP
I level	WLPPMPPP
I life	UNPPPNPP
I light	QOQPULOP
I like	WNMQONPP
I lime	MNQPRRPP
I lindor	KPPPPVPP
I line	TOMPPPPP
I loaded	JROPSRPP
I loofah	POLPUPPP
I lot	SPPPPJSP
I lowsugar	MSPPOORP
I lua	NWMPNPPP
I lunch	\\KMPNLQQ
I machine	TLOPRPPP
I made	NNOPVPPP
I makeup	TLPPPPPP
I mandarin	LPPPOVNP
I mango	LTSPNQOP
I mantou	ORNPPSNP
I margarita	SLPPNSPP
I margherita	KQPPSQQP
I martini	KVPPPPPP
I masala	LSUPMPPP
I mash	NTOPNPRP
I mashed	SNQPORNP
I matcha	SMOPOQRP
I mate	JVOPPQPP
I maybe	RLPPPMUO
I mayonnaise	POXOLOPO
I mcflurry	OOOPOUOP
I me	ZONPJPPP
I meal	SOMPUMOP
I meat	IPVOSOPP
I meatball	LLQPVSNP
I meatloaf	VJPPPPPP
I medium	ZCQRPPPP
I medjool	JPPPPVPP
I meeting	WPPPPJPP
I mein	SMNPRPPP
I melaka	PKUPPPPP
I melissa	MPPPSPPP
I melt	JNVPRPPP
I meringue	KPUPPPPP
I microwave	LSPPPTMP
I milanesa	WPPPJPPP
I mile	WNNPPMPP
I milk	MSUORNNO
I mill	OPMPVPPP
I mince	NNWPNPPP
I mini	JPMPVTOP
I mint	KRUPOPPP
I minute	LROPTPPP
I miso	N]OPERNP
I mix	JUMPUPPP
I mocha	KNSPRTNP
I mom	LPSPPPPP
I momo	KSOPQRPP
I month	QSPPPNOP
I moon	LVPPSMOO
I moong	QRNPPTLP
I more	OONPPK[O
I movy	MNPPPUPP
I muesli	LYOPMPPP
I muffin	KTMPVQON
I mukbang	UPPPPKPP
I multigrain	NOOPPVMP
I mushroom	LQWPMQOP
I mussel	MQVPKPPP
I mustard	QYKPNNPP
I my	[NNOKNQO
I naan	PXHPLWMP
I nacho	LRQPPSOP
I namul	PTOPMPPP
I nana	MPPPPTPP
I nasi	WFMPUQPP
I nature	JPPPPVPP
I needed	WJSPMPPP
I new	QTNPLROP
I nibble	TLPPPMPS
I night	XIOPPPPP
I nigiri	LPNPRWNP
I no	PQNUNLRP
I nonfat	ISTPQSNP
I noodle	MM[OPMOO
I nori	NOVPLORP
I normal	LPPPPOTP
I nos	OPPPPMTP
I not	TPQRKPOP
I nothing	LOVPORPO
I now	PPOPONUO
I nt	TOLPSOOP
I nu	OTNPPPPP
I nugget	LTLPRVMP
I nut	MRSQSLOP
I o	SULPMPPP
I oat	ITSOUQKO
I oatmeal	OLQPXLPP
I oj	NVNPNPPP
I old	IOWPPQPP
I onion	NPVQLROO
I only	MMYPMNSP
I oolong	QQLPQOQP
I open	TPPPPKPS
I orange	MRQPMSQP
I order	WIPPPPNS
I origin	ITPPSPPP
I original	IXPPPOQP
I orzo	PSLPTMPP
I other	MNOPVPPP
I out	^JMPMOOP
I over	LPQOUNQP
I overnight	VMOPQMPP
I p	ZPPPOJMQ
I pack	SMNPTSMO
I packet	HPQRRSPP
I pad	IWPPPPPP
I palm	JQPPOTQP
I palya	PWMPMPPP
I pan	IXNPROPP
I pani	NTPPLSPP
I panini	TJNPXLPP
I papad	OVKPPRNP
I papaya	MPUPLQQP
I paracetamol	VPPPPJPP
I parsnip	SQOPLPPP
I passionfruit	KRSPMSPP
I past	\\MPPOJOP
I pasta	PKNPXOPP
I paste	NOYPJPPP
I pastry	LOTPSNPP
I patty	OLWPNMSP
I pav	OLNPRZKP
I pea	TSPOQIPO
I peanut	OTPNPQPO
I pear	LSJPTRPP
I pearl	PSLPQPPP
I pecan	OMSPLWMP
I pepper	PM[OLNPP
I pepperoni	PROPRNPP
I percik	PVMPMPPP
I perfectly	MPOPPVOP
I periperi	PPPPOTMP
I persimmon	KQOPOVPP
I pickle	QVMPNOPP
I pickled	OTOPNQPP
I pie	PROPQNPP
I piece	UIQPSOPP
I pig	UONPLSPP
I pillowy	KNPPPXPP
I pine	PUPPPLOP
I pink	ROMPTNPP
I piped	JVPPPPPP
I pistachio	NMRPOTQP
I pita	LOSPNWMP
I pizza	SKMPVQOO
I place	WNNPPMPP
I plain	ONNPPSRP
I plan	VKPPPPPP
I plantain	NKVPROPP
I plate	KSOPPNPV
I platter	LQOPROOT
I plum	LVRPKPPP
I plump	JPPPPXPP
I pm	TLOPROPP
I pocket	MIPPZPPP
I podcast	VPPPPKPP
I poh	PQTPLPPP
I point	YLOPOOOP
I pok	PPUPLPPP
I poke	UNOPTKPP
I pomegranate	QQRPLMTP
I pork	KNVORROO
I posture	UKPPPPPP
I potato	QSUONNNO
I powder	NOVQMOPP
I pox	UKPPPPPP
I prep	YLPPKPPP
I president	HXPPPPPP
I pretzel	IOPPRXOP
I price	YKOPPPLP
I pringle	MPPPPSOP
I prosecco	MOPPPTPP
I protein	RPPPYOIN
I provolone	MQXPKPPP
I pudding	MTMQQQOP
I puri	OQPPPVKP
I purple	QKUPNPPP
I purse	NNVPNPPP
I puy	MTPPPPPP
I quartersugar	QORPKPSP
I quick	UPPPPLPP
I quinoa	WNOPMPPP
I raita	NYJPOPQP
I ranch	LWQPMPPP
I range	KUPPPPPP
I rasher	OOPPONUP
I rather	LPSPNSPP
I rava	LTPPPPPP
I ready	PMPPPWNM
I real	VPPPPJPP
I really	VOPPOONP
I recipe	VONPPNOP
I reese	OLPPPUPP
I regret	XPOPJPPP
I regular	QNNPSPPP
I removed	KPXPNPPP
I rican	OPNPUPPP
I rice	PVTNLTIN
I ricotta	LQUPPOOP
I ride	MPPPTPPP
I rigatoni	ONOPUPPP
I ring	LYKPPPPP
I risotto	PQLPUMQP
I rmb	UPOPOPOP
I road	SORPLPPP
I roasted	KTQPQSMP
I roll	KMMO_JSP
I romaine	NNUPMNUP
I romcom	XJPPPNPP
I room	MPUPOPPP
I roti	OWKPMYKP
I rotli	PPPPOVLP
I round	TOOPQMPP
I rum	RNTPLPPP
I run	YKPPMPPP
I rutabaga	NVPPLPPP
I ryvita	MOPPNVPP
I sagu	MVMPPPPP
I said	XMPPMOPP
I salad	KVNOVMOP
I salmon	NSNPRSMP
I salsa	MSSPMMSP
I salt	PMPPTQNP
I salted	HSTPTQMP
I saltine	NNOPRUOP
I sambal	RVNPKPPP
I samosa	LRPPPWMP
I sandwich	IKNO\`ROO
I sashimi	PUKPPPPP
I satay	LUPPOPPP
I satsuma	MSOPMTPP
I sauce	KSOQVONO
I saver	SNOPPPPP
I say	XKOPOPOP
I sayur	PRNPQPPP
I scallion	OUKPQQOP
I scallop	LUQPNOPP
I scented	UKPPPPPP
I scone	JTPPPTOP
I scoop	NSOPMUOO
I scratching	PULPNPPP
I sea	NVPPRJPP
I seasoning	JQTPQPPP
I sec	RNSPOOOP
I second	IPPPRRTP
I seed	MQUPOMQP
I semiskimmed	OPPPOTNP
I service	UNOPOPPP
I serving	NNPPPSPP
I sesame	NNTPNTOP
I set	WLOPPLQR
I shank	NPTPOPPP
I shaped	VMMPPPPP
I shell	IPYPOPPP
I shepherd	RLSPPPPP
I shiso	ONWPMPPP
I shop	\\MLPLPPP
I shot	ITSPPPPP
I shredded	NRSPLOSP
I shrimp	KQWONQOO
I side	KZMPNQNR
I simmered	SLOPRPPP
I single	FOSPPWPP
I size	PONPJTVO
I sized	TIPPPTPP
I skin	KQSPRPPP
I skinless	MLPPVPPP
I slaw	MRPPPPPP
I sliced	LOUPNSPP
I slider	KPPPPRSP
I small	OTPQNNPP
I smallish	KPPPPOWP
I smoked	PUPPPNNP
I smoothy	MNOPVQPP
I snack	VPPPNIPS
I snapple	OUOPMPPP
I soaked	QKQPPSOP
I soba	PSNPPPPP
I soda	MQSPQOOP
I some	YNJOOPPP
I sorry	VPPPNPLP
I soup	LSPOUPNO
I sourdough	PORPOTLP
I soy	KYNONPPP
I spaghetti	QQLPSQNP
I spicy	ORPPSOMP
I splash	LVPPNPPP
I spray	JPMPWQRP
I spread	OUMPPPPP
I spring	MQOPRQQP
I sprout	PTNPNQOP
I squash	MRTPNPPP
I squid	SMSPNPPP
I st	[JMPOOPP
I stall	QSOPNPPP
I stand	JVPPPPPP
I star	^MOPOINP
I steak	OLVPQOPP
I steamed	NJQPTTOP
I steaming	LPOPOUPP
I step	WKPPOPPP
I stew	NWKPSNOP
I stick	MVPPNPPP
I still	VMMPQPPP
I stirfry	OJMPXSPP
I stirred	KRSPPPPP
I stone	\\NNPNMNP
I stop	VPPPPNNP
I store	SNPPOQPP
I straight	KSSPPPPP
I strawberry	NPNPRRQP
I street	YQKPLOPP
I strength	OXQPQJNP
I string	MPPPQWLP
I strong	WPNPMOPP
I stroopwafel	IQPPPWPP
I style	UOQPLPPP
I sua	PSNPOPPP
I suam	LUPPOPPP
I sub	QJNPYPPP
I subway	PNPPPTOP
I sugar	WOTPPMJO
I sugarcane	MSPPPKUP
I sulfate	OOMPUPPP
I sunny	KPPPPVPP
I sweet	NMTPNRRO
I sweetener	NNMPVPPP
I swiss	PRQPMPQP
I syrup	NWSPKOOP
I taco	HROPVRPP
I tagliatelle	OKPPVPPP
I tahini	SUJPNPPP
I taiwan	NQPPPRPP
I tandoori	QNPPPUKP
I taro	LRPPRQPP
I tart	NQUPLQPP
I tataki	NUMPPPPP
I tawa	MRPPPSMP
I tea	MVMOSMPO
I teh	QKRPRKUP
I thecha	OWOPKPPP
I thi	PWPOOLPP
I thing	JNSPOPVP
I through	TPMPOPPP
I time	ZMNPPMNP
I ting	LPPPPUPP
I tip	UKOPPQPP
I tiramisu	UKPPPPPP
I to	ZSMOKNOO
I toast	LWNPPSMO
I toasty	NMNPVRPP
I today	YJOSPMNP
I toffee	PNUPMPPP
I tofu	MQUOPNPO
I together	SNQPOPLT
I tomato	NSSONPPO
I tomorrow	TNPPOPPP
I tongue	MSPPPNRP
I too	TVKPNLQP
I tortellini	KPPPVPPP
I tortilla	LJTOQYLO
I total	SOPPOIRS
I touch	PTNPOPPP
I tough	XPPPOJPP
I towering	KPPPPVPP
I town	KWNPPPPP
I train	\\KOPOMNP
I treasure	PTPPPLPP
I treat	TNNPSMOP
I trifle	XTPPNFPP
I truth	MXPPPLPP
I tuna	OPROQNPO
I turkish	RMPPSOPP
I type	IQMPZPQO
I ula	JPPPORUP
I up	ZMMPLPPP
I vada	NNUPMTOP
I valley	GYPPPPPP
I vanilla	GWNPWPNP
I vegetable	LRRORPOO
I vera	PULPPPPP
I vibe	RJVPMPPP
I wafer	JOUPNUPP
I wait	TPPPMPPP
I walk	VMOPRLPP
I walnut	OPPPNUNP
I warm	MPNPOVPP
I was	[QJOOMOO
I water	MSXOLNOO
I watermelon	QJSPOTPP
I way	VMSPNNPP
I week	XJONQPPP
I weighing	QSPPPMPP
I weight	QOUPNMPP
I well	KTRPPPPP
I welsh	MTPPPPPP
I went	WIPPPPPP
I were	[MPPLONP
I wheat	KSSPPRNP
I which	IXPPPPPP
I white	JQUOQRNO
I whole	OONPUOPP
I without	QQQPNMRP
I won	YNOPMPOO
I wonton	LWSPOKPP
I worth	POPPOWPK
I wrap	LJOP\\NQP
I wrapped	LMYPPPPP
I y	MPVPNPPP
I yakult	LSMPNVOP
I youtiao	MOTPLVOP
I yuan	XOPPPLMP
I yum	NPPPPTNP
I zero	MUNPRPOP
I zucchini	MVMPNTOP
I \u8150\u76ae	MPVPMPPP
I \u867e\u6ed1	PPVPKPPP
I \ube7c\uace0	KOOWPPPP
I! #02	VLPPOPPP
I# figure	UPOPOMOP
I( #exactg	JYJONPVP
I( #exactoz	JOPPPXPP
I( 1%	PPKPVPPP
I( energy	OVNPNPPP
I( my	WIPPPPPP
I) , #exactg	LORPSMTP
I) at	RPUPJPPP
I) for	OPLOVPPP
I+ #01	QNSPQPLR
I+ a	NQOPUPMP
I, #01	RPOPNNUN
I, #02	KZMOPLTO
I, #exactg	JKMO^MTO
I, #exactoz	PSOPONRP
I, #unitbowl	TQLPPPPP
I, #w0half	UPQPKNOQ
I, a	XPOONMOO
I, after	POVPKPPP
I, all	ONPPSPPP
I, and a	RQNPOMSO
I, and i	OWOPLPPP
I, and vegetable	PIJP^PPP
I, as	POUPMPPP
I, asked	PSSPJPPP
I, at	NPUPOPOP
I, ate	WOPONONO
I, bacon	KNXPOPPP
I, because	PPUPLPPP
I, before	NPVPLPPP
I, boiled	MPUPOPPP
I, came	SNOOQPPP
I, carrot	POWPLPPP
I, cheese	OPHPZPPP
I, chip	TPPPOPMP
I, cranberry	NOTPOPPP
I, cream	UOLPPPPP
I, cucumber	ONTPOOQP
I, decaf	NPMPUPPP
I, diet	OPJPXPPP
I, drained	NOVPMPPP
I, during	MOTPOPPP
I, energy	RSMPOMRP
I, fat	NOJPZPPP
I, for	TPOPKPRP
I, freshly	SMRPNPPP
I, frozen	OMTPQPPP
I, fry	MNUPPPPP
I, garlic	ONUPOPPP
I, grilled	QMVOMPPP
I, had	UPSOMPMP
I, homemade	MFKOeOOO
I, honey	PPOPQMSP
I, i	VLPOPNSO
I, it	NQQPPPQP
I, kopi	PTKPQPPP
I, light	ORKPSPQP
I, like	MPSPPPPP
I, milk	QJTPROQP
I, mozzarella	PNRPOPQP
I, no	ZLMOTMPN
I, oat	OOUPNORP
I, oatmeal	SOPPPNPP
I, or fried	OPLPUPPP
I, pork	JRTPPOQP
I, puerto	OLOPWPPP
I, raw	OPUPLPPP
I, restaurant	OMIP\\PPP
I, rice	TPKPROPP
I, roasted	NTRPLPPP
I, salami	POUPLPPP
I, salmon	SPLRSOPN
I, salt	SLRPPPPP
I, skinon	ONOPUPPP
I, that	VPNPMPPP
I, then #02	LXLPROPP
I, then #exactg	LWKPSOQP
I, then a	MTOPPPPP
I, then vegetable	KUPPPPPP
I, vegetarian	PPLPUPOP
I, we	SPMPPPPP
I, which	JPJObNOO
I, with #unittablespoon	RPRPMPOP
I, with a	OOTPMNTO
I, with bean	PPMPSPPP
I, with cheese	NNJP[PPP
I, with cream	MPNPVPPP
I, with fat	OPMPUPPP
I, with gravy	ONNPUPPP
I, with my	LPWPNPPP
I, with nondairy	PONPTPPP
I, with oil	OPKPVPPP
I, with tomato	KPNPXPQP
I- #01	TSOPOPLP
I- #02	SMPPTNOP
I. a	[JOPPPPM
I. apple	SPPPPOOP
I. banana	ULPPPPPP
I/ #02	LROPPUPP
I: #0000	VOPPPMNP
I: #01	XMPPPMNP
I: #02	XHPPQPPP
I: #03	TOPPRNNP
I: #04	^NOOMJNO
I: #05	VOPPONOP
I: #exactg	RUPPLNPP
I: a	VKPPPPPP
I: figure	URPPPMMP
I; #02	OVLPPPPP
I; #exactg	OWJPQPPP
I^ ^	UTNORFSP
I_ \u4eba	VPPPPPJP
I_ \u4ed4\u7fc5	PUPPPKPP
I_ \u5206	PPWPNNNP
I_ \u5269	WMLPPPPP
I_ \u540e	UKPPPPPP
I_ \u5473	PMUPOPPP
I_ \u5976\u8336	MXOPNPPP
I_ \u6d77\u5e26\u4e1d	NVNPNPPP
I_ \u70b9	VMPPOPNP
I_ \u829d\u9ebb\u6c64\u5706	LTPPPPPP
I_ \u83dc	KQTROPPP
I_ \u8c46\u6d46	OXKPORNP
I_ \u9505\u8d34	KUPPPPPP
I_ \u9985	PKSPSPPP
I_ \ub9db	POWPJPPP
Ia \u83dc	OUMPOPPP
Iand #01	MRMPROSP
Iand #02	MWMPPOQP
Iand #03	OSLPTQNO
Iand #exactg	NRPOROPO
Iand #exactoz	PNVPMPPP
Iand #unitbowl	KRQPPPSP
Iand #w1	NTNPPORP
Iand #w2a	RWMPJPPP
Iand a	LYPOQNON
Iand almond	PSQPMPPP
Iand apple	SMNPRPPP
Iand asize	OVLPOPPP
Iand aunitglass	NTNPQOPP
Iand aunithandful	MVMPQPPP
Iand aunitspoonful	PUMPOPPP
Iand aunittablespoon	QROPOPPP
Iand avocado	NULPQPPP
Iand bacon	NMVPPPPP
Iand banana	QKRPSPPP
Iand beef	PJVPPPPP
Iand black	PUNPMPPP
Iand blueberry	PSKPRPPP
Iand bok	PQLPTPPP
Iand broccoli	MYNPMOQP
Iand cafe	PTLPPPPP
Iand cashew	NMWPNPPP
Iand cauliflower	PIVPQPPP
Iand chive	PKUPQPPP
Iand cilantro	NJXPPPPP
Iand coconut	KUOPQPPP
Iand coleslaw	PUMPOPPP
Iand corn	NUNPPPPP
Iand cranberry	NNUPPPPP
Iand crisp	PUKPPPPP
Iand diced	LPUPOPPP
Iand egg	MMTPSPPP
Iand energy	JSNPSPSP
Iand extra	OXJPQPPP
Iand feta	NTSPKPPP
Iand fragrant	UPNPMPPP
Iand fry	PPNOUPPP
Iand ginger	MNRPTPPP
Iand green	OUQPKORP
Iand gruyere	PJUPQPPP
Iand guacamole	MVNPPPPP
Iand had	XJROPOON
Iand her	WLNPPPPP
Iand honey	PUMPMPPP
Iand hot	OVNPNPPP
Iand hundred	PJWPPPPP
Iand i	XMNOPNPP
Iand jam	UMKPTPPP
Iand lemon	ONTPPPPP
Iand lettuce	ONTPOPPP
Iand meat	PJOPWPPP
Iand milk	MMTPRPPP
Iand mince	PMTOPPPP
Iand minced	PKUPPPPP
Iand oil	PNVPMPPP
Iand onion	NNWPOPPP
Iand passionfruit	PNWPLPPP
Iand pea	PVQPJPPP
Iand pearl	NNQPTPPP
Iand pecorino	ONWPMPPP
Iand pork	OPLPVPPP
Iand potato	MMOPWPPP
Iand ricotta	NLXPNPPP
Iand roasted	PTMPOPPP
Iand shrimp	OLWPNPPP
Iand simple	VPLPNPPP
Iand soda	PNTPNPPP
Iand sour	MSOQPPPP
Iand sprout	MMUPQPPP
Iand stick	XIPPPPPP
Iand strawberry	OUMPPPPP
Iand sweet	RPOPOPPP
Iand swiss	LVOPPPPP
Iand tea	QUKPNNSP
Iand teh	OUJPRPPP
Iand then a	MRPPOPPR
Iand toast	MXKPPPPP
Iand tomato	KOTPSPPP
Iand tonic	ORKPUPPP
Iand turf	LTPPPPPP
Iand vegetable	MMRPVOPP
Iand vinegar	PLZPLPPP
Iand wedge	PULPPPPP
Iand wild	PPLPTPPP
Iand yogurt	PVHPRPPP
Iand yuzu	VKNPPPPP
Ibut i	ZHOPPPPP
Iin #exactg	UPPPMPPP
Iin #unitbasket	WNKPPPPP
Iin a	QGXOPOQP
Iin almond	UPOPMPPP
Iin chocolate	TOOPMPPP
Iin dark	VOPPLPPP
Iin egg	WONPLPPP
Iin figure	UNMPPPPP
Iin for	VLPPNPPP
Iin it	SMRMQPPP
Iin milk	WOOPJPPP
Iin my	VMPPOPPP
Iin oil	KPVPOPPP
Iin panko	UPMPNPPP
Iin red	UPLPOPPP
Iin sauce	NPNPTPPP
Iin soy	TPRPLPPP
Iin springwater	PJVPPPPP
Iin sugar	XPOPJPPP
Iin the break	NRPPPPPP
Iin the middle	OKUPQPPP
Iin the oven	VLOPPPPP
Iin the sky	UKPPPPPP
Iin water	UOOPNPPP
Iin white	ULSPLPPP
Iof #exactg	XMPPONPP
Iof #unitcup	UPPPPLPP
Iof a	YJPPOOOP
Iof almond	OOPPPSPO
Iof asparagus	OOPPNUPP
Iof bread	RMPPPTNP
Iof broccoli	VPPPPKPP
Iof butter	MNPPPVOP
Iof buttermilk	OMPPPUOP
Iof cake	\\OPPPFOP
Iof cheesecake	MNPPPUPP
Iof chicken	MOPPPXMP
Iof chocolate	OMPPPVOP
Iof chorizo	VLPPPOOP
Iof coffee	ONPPPSPP
Iof corn	MPPPPTPP
Iof cream	TKPPPQPP
Iof crunchy	NMPPPWOP
Iof eggplant	WOMPMPPP
Iof frylight	TLPPPPPP
Iof halloumi	WOPPPKPP
Iof heaven	VPPPPJPP
Iof her	OLOPOURP
Iof his	INPPPWRP
Iof humble	VPPPPJPP
Iof it	MPOPOLZP
Iof kimbap	WIPPPPPP
Iof kimchi	KPPPPUPP
Iof milk	NMOPOYNO
Iof my	WLOPOPOP
Iof oatmeal	MNPPPVPP
Iof parmesan	SJOPOTPP
Iof pineapple	TPPPMPPP
Iof pork	WPPPMMPP
Iof prosecco	MOPPPUOP
Iof protein	SPTPPKNP
Iof raisin	MOPPOVOP
Iof red	PVPPOMOP
Iof regret	TPPPPLPP
Iof rice	XNOPMRMO
Iof roasted	TLPPPQPP
Iof sake	WJOPPPPP
Iof salad	MPPPNUPP
Iof salmon	RNPPMUOP
Iof salt	UPOPPMOP
Iof skyr	NNPPPUPP
Iof spaghetti	HPPPPXPP
Iof spinach	MOPPPUOP
Iof the crop	VLOPOPPP
Iof the little	UPPPONNP
Iof the pie	UPPPPKPP
Iof them	FPPPPO]P
Iof tomato	QNNPPWMP
Iof tuna	KNPPPXPP
Iof us	VPPPPLOP
Iof vegetable	UMOPPOPP
Iof water	VMPPPMPP
Iof watermelon	NPPPPUMP
Iof wheat	LUPPPPPP
Iof white	RUOPOMOP
Iof worm	SPPPPMPP
Ion a	MJSPVOPP
Ion it	SPROMPPP
Ion multigrain	OMOPTPQP
Ion my	VLOOOPPP
Ion rice	MLXPOPPP
Ion rye	OMRPSPPP
Ion sourdough	MLSPUPPP
Ion the cake	VLNPPPPP
Ion the cob	OULPQPPP
Ion the label	PPPPPPMT
Ion the side	Q\\GOMPPP
Ion the table	MVPPMPPP
Ion toast	HTUPOPPP
Ion top	OWKQOPPP
Ior cream	PPLPTPPP
Ior dark	OPMPTPPP
Ior green	POKPUPPP
Ior margarine	PLOPUPPP
Ior nut	SLNOTPPP
Ior pork	PMLPXPPP
Ior reducedfat	OPMPUOPP
Ior white	PKNPWPPP
Iplus a	KUOSMPPQ
Iso #w0half	RONPPNNU
Iso #w2	VOPPPOMP
Iso a	VMPPPMPP
Iso i	LWOOPOOP
Ithe #unititem	VOOPKPPP
Ithe cat	VJPPPPPP
Ithe rice	XKOPNPPP
Ithe trimming	LPVPNPPP
Ithe wall	LPPPTPPP
Ithen a	TRMPOOPO
Ithen extra	MVNPPPOP
Iwith #02	JVMPTPPP
Iwith #unitslice	IVNPTPPO
Iwith #unittablespoon	YPMOLPPP
Iwith a	NPNPTORO
Iwith all	PPUPKPPP
Iwith aloe	LPVPNPPP
Iwith aunitbit	LUQPOPPP
Iwith aunithandful	NQUPNPOP
Iwith aunitmug	SMPPPPPP
Iwith aunittablespoon	QRRPLPPP
Iwith aunitteaspoon	UQMPNPPP
Iwith beef	SNPPPPPP
Iwith butter	JTSPNORP
Iwith cabbage	WOOPKPPP
Iwith cane	TPMPOPPP
Iwith caramel	PPMPSPPP
Iwith chana	PMTPOPPP
Iwith cheese	QNOPPNSP
Iwith chicken	UNNPQPOP
Iwith condensed	TPSPKPNP
Iwith crab	KPPPUPPP
Iwith cream	VQMPOPNP
Iwith creme	TQOPMPPP
Iwith curtido	NOLPWPPP
Iwith dried	QQNPPPPP
Iwith egg	MOVPOPPP
Iwith light	MONPVPPP
Iwith melted	KRPPTPPP
Iwith milk	OZLPKPPP
Iwith mushroom	PLPPTPPP
Iwith nutella	NWNPPJRP
Iwith oat	NVOPNPPP
Iwith peanut	OSNPMPSP
Iwith potato	IPSPRPSO
Iwith rice	LNOPWPQP
Iwith salsa	NQPPPNTP
Iwith small	MPVPNPPP
Iwith soda	UORPJPPP
Iwith tofu	OTQPNOPP
Iwith vegetable	OOOPSPPP
Iwith white	KRNPUMSP
Iwith \u73cd\u73e0	OOWPOPMP
I\u00a3 figure	SPPPPMQP
I\u00b6 figure	MTOPPPPQ
I\u00b6 lunch	PUPPKPPP
J#0,02	OPVPOPMP
J#0.000.5	OKNOWWJO
J#0.02	PKROUTLO
J#01	NVLOQUNN
J#01size	ORTPKROO
J#02	RRPNQSLM
J#02size	LPWPMPQP
J#03	QSQOORMN
J#04	LUOORNPQ
J#05	LNNOOXSO
J#exactg	MWSQOPNL
J#exactl	OPWPJPPP
J#exactlb	QPVPMOOP
J#exactml	KXIRUMQO
J#exactoz	MWJORTNO
J#unitcan	PSTPJPOP
J#unitcup	LQTOQPOO
J#unitfinger	TLSPNPPP
J#unitglass	ORMPRQOP
J#unititem	RSPPNOPP
J#unitpack	QNOMSNQR
J#unitpacket	PSOPOKUP
J#unitpiece	TULPOPNO
J#unitpint	USLPMPPP
J#unitplate	QVGQQOQP
J#unitpouch	PMOPTPPP
J#unitpump	PLMPWPPP
J#unitscoop	LORPUSNO
J#unitshot	QPLPSPPO
J#unitslice	MWKOSSMO
J#unitspoon	LSNPTPPP
J#unitsquare	NNNPZMQO
J#unittablespoon	LNTOTTMO
J#unitteaspoon	PNKPWPPP
J#w0a	PSKPRQOO
J#w0half	RVNPPLNO
J#w0quarter	SPSRKONP
J#w0shared	XMNPPLQQ
J#w1	SSNPONMQ
J#w2	SSLNPOQN
J#w2size	LPVPOPPP
J#w3	ORPPROOP
J#w4	VPPPPOKP
J#x2	PVLPNQPP
J100%	LPNPWPPP
J2	OPTPOPOP
J^	TTPKWJPL
Ja	VPMLVPOL
Jaccepted	SMPPPPPP
Jadded	RUOPMMPP
Jaffogato	PKUPPPPP
Jafter	ZRJMOONR
Jagar	TPRPJPPP
Jahi	PJVPPPPP
Jaioli	PNMPVPOP
Jaiyu	LMXPOPPP
Jaka	NSJPUPPP
Jall	YLNOPPOP
Jalmond	NTUOLQOO
Jalso	NTMPOOTO
Jam	WROOLMQP
Jamerican	MPMPURPP
Jamericano	PTKQPQPP
Jantipasti	PMVPNPPP
Japerol	TNPPOPPP
Jappam	SSJPPPPP
Japple	LRSOSNOP
Japricot	OTNOPMSP
Jarancini	UPPPLPOP
Jare	WMNOOPPP
Jarla	OPPPVOMP
Jartichoke	KRSPPPPP
Jarugula	NIRPTRQP
Jas	[GOOOPPP
Jasahi	OPNPSPPP
Jasize	TRNONQPO
Jasparagus	KOOPVQPP
Jat	]RHNLSLO
Jate	QRNPMPOQ
Jau	VPPPNNOP
Jaunitbit	SYLPJOOP
Jaunitbowl	QTQOLPOO
Jaunitbox	KOOPUPRP
Jaunitcan	UOMPRNPO
Jaunitcup	SVJOQOOO
Jaunitglass	[PIPNNRP
Jaunitpack	OMOPUPPP
Jaunitpint	TSNPOKOS
Jaunitplate	PMUPNPPP
Jaunitscoop	RNLPUPOP
Jaunitshot	ONOPUPPP
Jaunitside	SOQPLPPP
Jaunitslice	OOTONQOO
Jaunitstack	SMPPPPPP
Jaunittall	ULOPOROP
Jaunittin	PNUPNPPP
Jaunitwedge	OUMPOPPP
Jaunt	KUPPPPPP
Javarekalu	PTOPMPPP
Javocado	VNOOOQNP
Jb	VROPMOLO
Jbaby	SPTPLLQP
Jback	RLQPQPPP
Jbagel	SPOOPNPP
Jbailey	LPPPPNPV
Jbajra	PPPPPLUP
Jbakar	POSPMPPP
Jbaked	SROOJRQP
Jball	ONSPRPOP
Jbamboo	RMPPTLOR
Jban	QLXPLPPP
Jbanana	UNTOMONO
Jbanh	RMWPMMPP
Jbanza	PTNPNPPP
Jbar	NMNOVPUN
Jbase	VPOPLPPP
Jbasil	QQLPRPSN
Jbaskinrobbin	LPPPSPPP
Jbatata	KVNPNSPP
Jbattered	NQQPNUNP
Jbean	QRONPTNO
Jbeef	QKVOQQNO
Jbeehoon	QNUPMPPP
Jbeet	QOSPOPPP
Jbefore	SSOONQMP
Jbelly	OONPVPPP
Jben	PNOPUNPP
Jbetween	VPPPOMPN
Jbeverage	PPMPSPPP
Jbhaat	NVPPMPPP
Jbhaji	SITOQPPP
Jbhakri	OWKPPPPP
Jbig	XLTPLMPP
Jbindaetteok	TOKPRPPP
Jbircher	QUMPKPRP
Jbirthday	OLOPXPOP
Jbiryani	NSOPMPSQ
Jbiscuit	QMSPQOQN
Jbit	NPNOOUOR
Jbite	SRNPNPPP
Jbitter	OMTPQPPP
Jblack	ULOOPQNQ
Jblanched	MSSPMPPP
Jblended	JNZPPPPP
Jblt	PJWPPPPP
Jblue	QJRPTPPP
Jblueberry	TPMPPQNP
Jboba	SMNPRPPP
Jboiled	SZNOEORO
Jbolognese	ORNPQPPP
Jbone	SSNPMPPO
Jbowl	NKVQQPPO
Jbrain	[GOPPPPP
Jbran	RSLPOOPP
Jbratwurst	QRLPNSPP
Jbread	SLPPQQNP
Jbreakfast	OSOONSOO
Jbrew	PPMPRPPP
Jbrewed	EOYPTPPP
Jbrioch	PSPPMOQP
Jbrisket	RKPPSOQO
Jbritannia	LSNPWPMP
Jbroth	OMSOSOPP
Jbrought	IVPPQQPP
Jbrown	ONKOYQMQ
Jbrowny	PNQPSOPO
Jbrunch	MOQORSPP
Jbubble	ROOPNQQP
Jbudae	OLUPOPNR
Jbuilt	RLXPKPPP
Jbuldak	ORJPTQPP
Jbulgur	OYOPJOQP
Jbun	SQLQNQOP
Jbunny	PJWPPPPP
Jburger	ONSROOMR
Jburrata	NYMPLORP
Jburrito	PKTPQPQO
Jbutter	MRMOXPPN
Jby	TJPOQTNP
Jcabbage	MPOPRRQO
Jcaesar	UQPPMOQN
Jcafe	VRNPQMMP
Jcafeteria	OMQPSPPQ
Jcai	RJWPKSOP
Jcake	JQOOUPRO
Jcalamari	NRTPMPPP
Jcalifornia	PONPSPPP
Jcan	WQMPMPOP
Jcane	MVPPMPPP
Jcanned	JSTPQPPO
Jcantaloupe	PTMPOTNO
Jcap	SOLOSPPP
Jcappuccino	POLPUPNR
Jcaramel	PIPPWOQP
Jcarrot	PKVPQQLR
Jcart	MJYPQPPP
Jcasserole	PMQPSPPP
Jcava	PKVPPPPP
Jcelebrated	KWOPPPPP
Jcelsius	MPNPUPPP
Jcevich	XRLPKPPP
Jcha	QMTPPOPP
Jchaat	QIXPOPPP
Jchai	QPKPSQPP
Jchana	NPQPNUMP
Jchar	TLTPMPPP
Jcharsiu	KTQPRQNP
Jcheddar	NKRPTRPO
Jcheese	QOPOSPNP
Jcheeseburger	OMUOSOOP
Jchef	PMNPUPPP
Jcheong	PLUPOLTP
Jcherry	KNWPMPTP
Jchia	QMTPMRPP
Jchickpea	NUOQMQPO
Jchili	PPLOTQQP
Jchilled	ULPPPPPP
Jchip	ROLORPPQ
Jchipotle	POUPLPQP
Jchobani	RQRPORJP
Jchocolate	TJJOZPPP
Jchoi	OPUPKPPP
Jchop	JVMPTOQP
Jchor	SOSPKPPP
Jchorizo	SKUPNPPO
Jchwee	PLVPNPPP
Jciabatta	OQSPMPPP
Jcilantro	NQLOVPPP
Jcili	PQKPTPPP
Jcinema	KUOPOSPO
Jcinnamon	QLQPSPQO
Jclam	OVNONPPP
Jclaypot	PIWPPPPP
Jclear	OORPPTLP
Jclementine	VPOPONOP
Jclient	MTPPPOPP
Jclotted	PUPPIRPP
Jcluster	MPPPPPSP
Jcoated	OMMOYPOP
Jcoconut	QROOMRRO
Jcod	OTPPMPOQ
Jcoffee	QMOOVRON
Jcoke	UQISOPQO
Jcold	YRKOMQMO
Jcombo	POTPPPOP
Jcomposed	PJVPPPPP
Jconsisted	RMQPPPPP
Jcontinental	POTPMPPP
Jcooked	OPNRSQNO
Jcooky	QJKO[OPP
Jcool	UPPPNOPP
Jcorn	TSPNMOPO
Jcorner	RNJPVPPP
Jcornflake	PSNPOPPP
Jcornmeal	OPPPQPPP
Jcoronation	PJOPWPPP
Jcosta	OLOPVPPP
Jcottage	RVOPJNRP
Jcould	VPPPPJPP
Jcountry	OPUPMPPP
Jcovered	PRLPWKPP
Jcoworker	SPOPPOPP
Jcrab	NNRORORO
Jcracker	QSMOPQMQ
Jcranberry	ITOPSTMP
Jcreamy	MOLPXPPP
Jcreme	OLPPUQPP
Jcrispy	PLQPSSMP
Jcrouton	RNTPLPPP
Jcrumble	TVKPPLPP
Jcrumpet	OUOPMPOQ
Jcullen	VPPPOLPP
Jcumin	LOOPVPPP
Jcup	TNNPNROP
Jcurry	OPTPORLP
Jcut	NQPOTNPN
Jcutlet	RPTPLPOQ
Jdaifuku	KNRPPPUP
Jdaikon	LO\\PIQOP
Jdal	R[OPDPOQ
Jdan	POSPLNVP
Jdark	PPNPSONR
Jdate	WQMPQLPO
Jday	PRNPRQNP
Jde	TMRPLQQP
Jdeal	OPLPVPPP
Jdeli	OMWPMPPP
Jdemi	PTLPPPPP
Jdessert	MTNPOSPP
Jdeviled	NQMPUOQP
Jdevoured	UKPPPPPP
Jdid	PRONMTPP
Jdidnt	VGK[NPPP
Jdiet	WMOPRMOO
Jdig	MNVPOPPP
Jdinner	JQPOQTQP
Jdipped	NRMPSPPP
Jdirty	POXPLNOP
Jdog	VOROONNN
Jdogfish	NPPPRPPP
Jdon	MNSOUPOP
Jdonne	PPSPMPPP
Jdont	WOOOPKQP
Jdou	PQLPOUOP
Jdouble	JLUOYQMO
Jdown	ONNPOVPP
Jdr	PLKPYPPP
Jdrained	OYKPNPPP
Jdrank	YJOOPOPP
Jdry	QQMORPPO
Jdu	SSQPIPPP
Jduck	QWNQKNPQ
Jdumpling	TTJNPQOP
Jduring	UPNPPONP
Jdusted	VPNPNPPP
Jdying	UPPOPLPP
Jearl	RNMPWNOP
Jeasy	RTLPKQSP
Jeat	SLHPYPPP
Jebi	OTQPLPQP
Jedamame	LSTPMSLQ
Jegg	RQSNNRNO
Jelse	ZKOONPOP
Jempanada	XRMPKNPP
Jenergy	\\QIOSPKN
Jenglish	SRKQQQNP
Jenjoyed	VOOPOOPO
Jess	VOLPPPPP
Jeveryone	[HPPPMPP
Jeverything	QSNPOQOP
Jextra	QZLOKPNO
Jfajita	QLWPLPPP
Jfalafel	ROSPNOPP
Jfan	NNTPQPPP
Jfashioned	LQSPNPSP
Jfeatured	UKPPPPPP
Jfelt	TPPPPMPP
Jfiber	PPPPVNLP
Jfibre	PORPUPKP
Jfigure	NSMOURLP
Jfilled	PNNOWOOO
Jfirst	UQNPLOQO
Jfish	RNOORMRP
Jfishcake	OSMPQPPP
Jflake	TRLPOQOP
Jflan	OMLPYPPP
Jflapjack	MQRPNPTO
Jflat	XQOPMPLP
Jflatbread	NLWPPPPP
Jflavored	LMNPUPUP
Jflight	VONPPPNP
Jfolded	KQUPPPPP
Jfood	IWPPOPPP
Jfor	XMRPNNON
Jfrancomanca	PPPPTNNP
Jfreekeh	OPVPKPPP
Jfrench	RONPQQPP
Jfresh	QKQPSPOP
Jfried	RSOPLQPP
Jfritter	MQTPNOPP
Jfrom	ZBVNROOO
Jfrugra	PSJPSPPP
Jfruit	IPQOWPPO
Jfry	NPPPOPQP
Jfu	OOUPNORP
Jfudge	TNPPRLPP
Jfun	PPKPVPPP
Jfusilli	ONSPPPPP
Jgado	TLRPNPPP
Jgai	PUMPOPPP
Jgarden	PTKPQROP
Jgarlic	NTNPQSMP
Jgave	LQPPPUNR
Jgelato	OQSPMPRO
Jgenki	PNLPVPPP
Jget	XIPPPPPP
Jghost	PMVPMPPP
Jgiant	PPVPJPPP
Jginger	WMKPQQOQ
Jgive	XJNPPPPP
Jglass	QK\\PIPNR
Jglazed	PMPPUPNP
Jgloriously	KVPOPPPP
Jglutinous	OJWPOPPP
Jgnocchi	TRNPOOMQ
Jgo	VRLONQNP
Jgoat	PJTPQQRN
Jgoing	VMPPNPPP
Jgood	NMTPRPOP
Jgoreng	ORVPJPPO
Jgouda	RSJPQPPP
Jgrain	SKPPOQRP
Jgranola	WRKPMQPO
Jgrated	NSSPKPPR
Jgravy	ORQPOPMR
Jgray	LPPPTPPP
Jgrilled	SYMPGQOO
Jground	NTTPKQNP
Jgu	NPSPNSOP
Jguacamole	NRQQMPRN
Jguksu	TTHPPPPP
Jgula	SRIPSPPP
Jgyeran	USKPNPPP
Jgyoza	PVOPKPPP
Jgyro	OQVPKPPP
Jhaagen	PLOPVPPP
Jhad	TTNNMOPP
Jhaggi	PSPPMPPP
Jhainan	MTMSOPPP
Jhair	VLOPPPPP
Jhakka	PVKPNPPP
Jhalf	PKTPTPNP
Jhalloumi	OSPPNPOQ
Jhalo	NMYPKPSO
Jhand	LRTPNPQP
Jhandful	SROPLROP
Jhard	QOLPSQQP
Jharvest	SKSPPPPP
Jhash	PUNPMPPP
Jhave	ZLONNPPP
Jhavent	VPPPPKPP
Jhazelnut	OVKPOPPP
Jhe	]MPPPGPP
Jhead	NLUPQPPP
Jhes	TNPPPNPP
Jheytea	NKYPSNMP
Jhim	TLPPPPPP
Jhippea	OPMPTPPP
Jhobnob	MVLPOORP
Jhoe	NPUPNNPP
Jhold	QMNURPNP
Jhole	OKVPPPPP
Jhome	KTQPPOQP
Jhomemade	QKTOQPPP
Jhoney	ONMOXNRO
Jhopper	MVMPPPPP
Jhot	WPMOPNPO
Jhuevo	TOMPPPPP
Jhummus	RTMPNNOR
Jhungry	VJOPQPPP
Ji	BTOMNYYN
Jice	QKYOMOPO
Jicecream	LLUPRQPP
Jie	OLWPNPPP
Jikea	SSOPNMPP
Jim	XNOOOLPP
Jimmature	PNKPWPPP
Jincluded	TJSPPPPP
Jindian	VKRPONPP
Jinnout	GPZPPPPP
Jinstant	RNTPPQMP
Jinto	WJOOUNOP
Jis	XKTOQLOO
Jisnt	UMPPPLRP
Jit	OTPOOLRQ
Jitame	OUMPPPPP
Jits	QLVOPOOP
Jjacket	SXLPLPMP
Jjaffa	PPQPOKVP
Jjalapeno	OPKPVPPP
Jjam	PUJPQQOO
Jjambalaya	UPQPOMNP
Jjian	RMUPMNPP
Jjianbing	KRRSNPPP
Jjiang	SNTPKPPP
Jjicama	MVOPOPPP
Jjin	NPTPLPRP
Jjollof	NQPPNUOP
Jjowar	QSQPLLTP
Jjuice	KNOQWNTN
Jjust	QMPOQROQ
Jk	OSMPPRPP
Jkadhi	ORRPMQOP
Jkake	PVLPNPPP
Jkakigori	ORJPUPPP
Jkala	PMIPZPPP
Jkalguksu	UNPPMPPP
Jkaraage	QMVPLPPP
Jkari	OVOPLPPP
Jkat	UMMPSPNP
Jkaya	PRMPPMTP
Jkcal	PPVPJNRP
Jkeema	PTOPMROP
Jkefir	SUKPOQNP
Jkfc	MNVPONRP
Jkhao	RIVPOPPP
Jkhong	PKOPVPPP
Jkid	ULNPQOQP
Jkidney	OOLPWOQP
Jkind	RPSPKPPP
Jking	RTMPMPPP
Jkit	OLTPQPPQ
Jkitsune	PKUPPPPP
Jkongnamul	PLTPPQPP
Jkopi	LPMPWROP
Jkorean	NTMPPOTN
Jkorma	PSLPQPPP
Jkueh	OMUPNQRO
Jkwayteow	IOTSPNTO
Jl	WNQPLOOP
Jlabel	KPPPPQSQ
Jlacroix	PMNPUPPP
Jlady	OMPPTPPP
Jlaksa	LPTQNPPP
Jlamb	SNUOMLPR
Jlarge	OTMPPQOP
Jlassi	PJVPPPPP
Jlast	UQKPPPQP
Jlate	MTTOLPPP
Jlaughing	SQSPMMPP
Jlavender	LMQPSSPP
Jlay	QMNPTPPP
Jlayered	SNPPQOOP
Jleaf	KWLQPPPP
Jleg	UNOOPOQO
Jlemak	RSJPPPPP
Jlemon	POIQUQQO
Jlentil	ROTNORMO
Jlettuce	NPUPMPOQ
Jlight	MRMOVQPO
Jlike	\\IRONPNO
Jlindor	QQMPOOSO
Jlist	UNMPPPPP
Jlistening	UOOPPMPP
Jlittle	SINPUSOP
Jliver	OTSPKPOP
Jloaded	PLWPMROP
Jlobster	MQVPNPPP
Jloin	PSRPKPPP
Jlos	MPPPTPPP
Jlotus	OLSPSPPP
Jlowfat	OQJPXPPP
Jluckin	MNYPMPPP
Jlunch	POOONVOP
Jlychee	TMONSPPP
Jmac	UQPMLPQP
Jmacaroni	SOQPMPPP
Jmacchiato	PPVPLPNP
Jmade	NNXONPOP
Jmaggi	NXIPNRRP
Jmala	TOMPPPPP
Jmalai	UOPPIRQP
Jmalt	QUNPMPPP
Jmanaged	PQPPPPRN
Jmandu	OLTPPQPP
Jmaple	OROPRQMP
Jmarg	PTJQQPPP
Jmarksandspencer	LMOPXPPP
Jmasala	QLSPPSOO
Jmashed	KUQPOPPP
Jmatcha	PPNQPNTP
Jmayonnaise	UQLPMQQP
Jmcmuffin	PVMOOPPP
Jmeal	LNWQKRPP
Jmeat	MROPTOPO
Jmeatball	NTRPLOPP
Jmedium	PMVOOPPP
Jmee	SPSQGRPP
Jmeiji	JOPP\\NNP
Jmendocinofarm	PLPPUPPP
Jmeringue	OLYOMPPP
Jmezze	PJVPPPPP
Jmicrowave	QQLPTOPP
Jmid	OPNPPTOP
Jmilanesa	MPPPSNSP
Jmilk	OTRPMPOP
Jmilkshake	THXOMPQP
Jmilo	VMSPPOKP
Jmin	HSNPPTSP
Jmince	OORPQOOQ
Jminced	SSUPEPPP
Jminestrone	NOUPPQNP
Jmini	RSRPHSOP
Jmint	UOQPMPNP
Jmix	OQUPLPPP
Jmixed	PRXPJNOP
Jmixue	SMOPUMNP
Jmocha	LQMPVQPP
Jmom	KOQPVPPP
Jmoma	PPPPTMOP
Jmomo	MVOPNNRP
Jmore	NVKPNSRP
Jmorning	JRSPNVMP
Jmoroccan	OOMPUPPP
Jmozzarella	MSSONOQP
Jmrbean	PPTPLPPP
Jmuffin	LSQOPROO
Jmug	NNWPMPPP
Jmui	OMVPNPPP
Jmultigrain	OQNPRQQO
Jmuscat	SLOPRQPP
Jmushroom	PSKPRQOQ
Jmussel	NOUPLPRP
Jmustard	SRKPUMOP
Jmy	WQONOOON
Jmyself	QOOPPQQP
Jnaked	OPWPJPPP
Jnasi	PTUPHPOQ
Jnature	NPNPTPPP
Jnearly	VKPPPNPP
Jnectarine	VPLPNPPP
Jneed	TPLPPPPP
Jnew	VOMPOPQO
Jnext	UOLPPPPP
Jnibbled	YIPPOPPP
Jnight	PULPNRQO
Jnigiri	QNSPOPPP
Jnimbu	PMVPNPPP
Jno	PLJTTRSM
Jnondairy	NNMPWPPP
Jnot	WOOORLNP
Jnothing	VOLPOPPP
Jnourish	PNSPPPPP
Jnut	PTJOSOQO
Jnutella	SRLPQRNO
Jo	QSQOKPPP
Joatcake	QUMPNPPP
Joff	SRLOOORO
Joil	SOMOQPPQ
Jok	JPPPPPWP
Jold	ROOPUOLP
Jolipop	PPLPTPPP
Jolive	QNRONPSP
Jone	OOIPXPQP
Jonion	OTSPLPNP
Jonly	GSNRPTSO
Joolong	NPUONPPP
Jorange	TUNPLLQQ
Jordered	VPPPMNNR
Joriginal	NPMPUPPP
Jout	RKUONPRO
Joven	NSOPORPP
Jover	UMNORPPP
Jovernight	TNRPLORO
Jpack	KTTPMPQP
Jpad	SMRPOPPP
Jpaik	PMMPVPPP
Jpaired	RNPPPPPP
Jpalak	PULPNROP
Jpaneer	ROPPMSOP
Jpanettone	PSLPRPPP
Jpanzanella	JPSPSPPP
Jparfait	OPUPMPPP
Jparmesan	TQGQSPQP
Jpassionfruit	SKKPWPPO
Jpaste	NXNPKMUN
Jpastrami	LNSPRQPP
Jpea	MROOROPP
Jpeach	QOPPSMQO
Jpeanut	NIOOZPPQ
Jpear	QMOPVONP
Jpearl	NPSQNNUO
Jpeking	PPPPOLUP
Jpepper	MVLPOPQQ
Jpepperoni	PTOPOPPP
Jperiod	TPPPPLPP
Jpernil	PNNPSPPP
Jpersonal	PPVPJPPP
Jpesto	SRNPNOPP
Jpiccata	PRKPSPPP
Jpick	PPVPJQOP
Jpicked	GQMRQXPP
Jpickle	QSLQPPPO
Jpickled	RSMPMQPP
Jpie	OTNPRRMO
Jpierogi	SRPPKPPP
Jpilau	PPPPPTKR
Jpiled	SNTPLPPP
Jpineapple	UMQPNPRO
Jpinto	ORSOMQOP
Jpiped	LPRPTPOP
Jpita	NSSPMPPP
Jpizza	KLQQXQNO
Jplain	[TJOIOOO
Jplate	LMXPOQOQ
Jplatter	POVPKPPP
Jploughman	RMSPNPPP
Jpm	NPQPOOQQ
Jpoached	QTMPLSOP
Jpoachy	LROPPSPP
Jpodi	PTPPKNTP
Jpoha	RUGPRPPP
Jpoke	QQKPPOUO
Jpomegranate	LROPSNSP
Jpopcorn	RQRONOPO
Jpopped	NMOPVSNP
Jpoppi	PMLPWPPP
Jpork	PNUOQOOP
Jpotato	MUOORPMQ
Jpowder	RRMOQOPO
Jpower	POOPTMPP
Jprep	SKRPQPOP
Jpressed	JOVPTPNP
Jpret	OHNP\\PPP
Jpretzel	PRLPTOOP
Jpringle	PRLPPPQP
Jproffee	PMSPOPPP
Jprotein	WSROFSLO
Jpub	OVKPPPPP
Jpudding	LUMPPPQP
Jpuff	RUKPOPPP
Jpulled	KPRRPQPP
Jpumpkin	TULOOJRQ
Jput	RQMPQSPM
Jputu	PWIPPPPP
Jquartersugar	OQPPLOUO
Jquest	POWPKOQP
Jquich	QQNPKQTP
Jquick	NOPPPNPU
Jquince	OTOPNPPP
Jragi	SSOPKMSP
Jraised	VJPPPPPP
Jraisin	NSOPRPOP
Jraita	OMTPPPNR
Jramly	MMRPTPPP
Jramyeon	SUKPPPOP
Jran	TNOOPPPP
Jrava	QTMPNLTP
Jraw	KPDOdOPO
Jred	ULRORNOO
Jreese	QOOPUPLP
Jrelished	XIPPPOPP
Jremedy	PMUPNPPP
Jrestaurant	PVLPMNQR
Jrice	RSPOPMLS
Jricotta	QXKPJRNP
Jring	MRPPPOPR
Jripe	JQQPQQRP
Jrissole	OTRPLPPP
Jroasted	QWOQJOPO
Jroe	ROSPMPLS
Jroll	QOOSRPNO
Jrolled	PJVPQPPP
Jromaine	SKSPOQPP
Jroom	RNPPPPRP
Jroot	TOQPMPOP
Jropa	OUMPOPPP
Jrose	RKTPMPSP
Jroti	QTQPKPOR
Jrotiboy	RPPPNPPP
Jrotissery	LWOPNPPP
Jrou	PZMPKNQP
Jruffle	PKPPUPPP
Jrun	ULRPNOPP
Jrye	SPMPPPOQ
Jryvita	MTMPRNRP
Jsaag	PWKPOPPP
Jsaba	JPOPWPPP
Jsabudana	MVLPONTP
Jsaffron	OTMPPPPP
Jsage	NVOPNPPP
Jsago	MPXPLPPP
Jsaid	VMPOOPOP
Jsakata	SROPLPPP
Jsalad	PLSPROPP
Jsalmon	QRNPPOQP
Jsalt	OKKPXQSP
Jsalted	RMLNWPQO
Jsalty	SPSPKOPP
Jsambal	NUMSMNQQ
Jsambar	PUOPLPPP
Jsamgak	NTUPJPPP
Jsandwich	OIZOSOON
Jsandwiched	VPPPPLOP
Jsar	PRSPNPLP
Jsashimi	SPQNMRPO
Jsatay	PTNPPSLP
Jsauce	KQPPVQMQ
Jsauteed	OQOPPSOP
Jsavoured	XHPPPPPP
Jsavoury	PSOPNSNP
Jscallop	NSLPSPPP
Jscattered	NUOPOPPP
Jscoop	NUJPTPPP
Jscooped	OWJPPQPP
Jscotch	RVKPNOPP
Jsea	QMOPVPMP
Jseafood	OKVPQPOP
Jseaweed	OTLPQQPO
Jseekh	SUNPLPNP
Jseitan	PUKPOPPP
Jself	OPNPSLTP
Jsemiskimmed	OSKPSOQP
Jserving	KJGOgOOO
Jset	NLTQPSOP
Jsev	POVPJQOP
Jseveneleven	QJPPTPRP
Jsha	POLPUPPP
Jshake	ODWPTPRP
Jshare	MRPPPMUO
Jsharp	NOVPMPPP
Jshawarma	QKVPOPPP
Jshe	WKOPOPPP
Jshengjian	PVKPOPPP
Jshepherd	RRQPKMTP
Jshin	QSIPRQPP
Jshine	PPPPOMTP
Jshirasu	MWLPOPPP
Jshirataki	PUKPQPPP
Jshirley	RLUPMPPP
Jshortbread	MUOPNRPP
Jshoyu	MQSPPQOP
Jshredded	VPPPMLSN
Jshrimp	OSQOOMQO
Jsiam	UPPPOMOP
Jside	PSMPPROP
Jsipped	VJPPPPPP
Jsister	WMPPPMNP
Jsixinch	OMTPPPPP
Jskin	TLRPOPPP
Jskinless	NONPUPPP
Jskipped	SLPPSPNP
Jslender	VJPPPPPP
Jsmall	MWQPOPNO
Jsmoked	NSOPOTNP
Jsmoothy	QC_PMQPO
Jsnack	JVMOMXPP
Jsnacked	LXNPOPPP
Jsnap	SPIPTSOP
Jsnowflake	PPTPLPPP
Jsoaked	TKQOQORP
Jsoba	OYIOPQOP
Jsoboro	VPNPMPPP
Jsoft	NQOPSPPP
Jsold	UKPPPQPP
Jsoldier	PIXPOPPP
Jsoup	STROLOLQ
Jsour	RUJPPPNQ
Jsoy	SNTPLPNQ
Jsparkling	QLMPVPPP
Jspice	UNOPQONP
Jspinach	NQPRPPPO
Jsponge	SOSPMPOP
Jspread	MUOPPPPP
Jspring	VOLPRMPP
Jsprout	ORSPMPPP
Jsqueezed	HOVPPSPP
Jsquid	QOQPLSSM
Jst	RMPPPNTO
Jstarch	PNMPUPPP
Jsteamed	SXLOMPOO
Jsteeped	KPUPPPPP
Jstew	LYLPOPMS
Jsticky	MPQPRNQQ
Jstirfry	PJWOOTMP
Jstirred	LSSPNPPP
Jstore	OPNPRNUP
Jstrawberry	SMNOWONO
Jstring	TTLPOOOP
Jstyle	OOQPQQOP
Jsub	ONVPMPQO
Jsubway	MNSPUPNP
Jsuch	VMNPPPPP
Jsugar	LMNTUPPP
Jsugarfree	KQOQTPQO
Jsultana	OVNPOOPP
Jsumo	PRKPTOPP
Jsun	NRLOSSPP
Jsundae	OOSPMRPP
Jsunflower	OSQPLRPP
Jsunny	LPOPVPPP
Jsuntory	PNKPWPPP
Jsup	PWLPMPPP
Jsuper	OMWPLPPP
Jsurrendered	JPPPPVPP
Jsushi	TONPQNRO
Jsweet	PLKOWNSQ
Jsweetened	OQMPSPPP
Jsyrup	QPOQOQKU
Jtaco	QJTOTMQO
Jtagine	OSOPOPNR
Jtahini	OTLPRQOP
Jtai	UOLPQPPP
Jtaiwan	IPPPWPPP
Jtake	VPPPPKPP
Jtaking	VOPPPKPP
Jtall	LLRQVPOP
Jtapa	PPKPUPPP
Jtaro	OMMPWPPP
Jtartar	PSNPLSPP
Jtea	MLTQPRPP
Jtelur	QWMPLPPP
Jten	VPQPMMOP
Jtender	PPIPVQPP
Jteochew	OXHPQPPP
Jtequila	NOMPWPPP
Jth	MQPPORRP
Jthali	OHYPQPPP
Jthanksgiving	PLTPQNPP
Jthat	UKUONPPN
Jthere	E\\QOPOOP
Jthin	RVKOOPPP
Jthing	WNNPOMQO
Jtiger	PPNPSPOP
Jtikka	TPPPMQOP
Jtilapia	PQMPSRNP
Jtiny	PMSPMPSP
Jtiramisu	TMPPOMSP
Jtkg	PIWPPPPP
Jto	[HPONOQO
Jtoad	QVLPMPPP
Jtoast	PTQPMPOP
Jtoasty	SJVPONPP
Jtonic	QJUPRNPP
Jtonkatsu	OMWPMPPP
Jtook	JMQXOQPP
Jtop	KTOPQQRO
Jtopped	MTROPOOP
Jtororo	MMWPPPPP
Jtortilla	NQNPUOPO
Jtossed	QLPPSPPP
Jtown	PPPPTMPP
Jtrail	QOWPIPPP
Jtreat	KPPPPUPP
Jtrifle	PPTPMPPP
Jtru	PMNPUPPP
Jtruffle	OMTPONTO
Jtsukemen	UQNPPMPP
Jtteokbokki	QTMPMPRP
Jtuna	SNQOORPO
Jtzatziki	NQORNSRM
Jum	NRUPMPPP
Juncle	NPMPUPPP
Junder	RPMORPPP
Junsalted	PPTPLPPP
Junwrapped	UKPPPPPP
Jup	ROPONQQO
Jus	VLPPPOPP
Jv	MPOPVPPP
Jvada	NNVPQOOO
Jvalley	PMNPUPPP
Jvan	PKMPXOQP
Jverde	RTLPPOOP
Jvery	WOOOPMOP
Jvictoria	WNNPNPPP
Jwaitrose	MOPPVNPP
Jwalked	VPPOPPPK
Jwalnut	ONOPSPSN
Jwarm	ORNPNQRP
Jwas	XKSOLQPO
Jwatermelon	SKPPRPPP
Jwax	PMPPSPPP
Jway	TMPPOQPP
Jwe	L\\OOOLOP
Jwedge	PNSPPPOP
Jweetabix	WNNPOOPP
Jweetbix	PULPOPPP
Jweighed	LRSPPOPP
Jwheat	OONPTOQP
Jwheel	OJ[PLPPP
Jwhey	NNSPQPOQ
Jwhile	WOLNNUNO
Jwhiskey	POTPLQOP
Jwhite	PNMPXOOP
Jwho	VPPPPMMP
Jwhole	RPHPVOQQ
Jwholemeal	PNNPTROP
Jwine	OSLPSPPP
Jwing	JTQPQPPP
Jwinter	PMVPMPPP
Jwithout	HMK\\TPPP
Jwonton	RLWPLPRN
Jwrap	OMRRQMQP
Jwrapped	OKWOQPPP
Jxian	KRMPVPPP
Jxiang	MOVPOPPP
Jyakitori	PQUPJNSP
Jyam	USJPNNRP
Jyogurt	RSNPNTIR
Jyou	MOQOVPMP
Jyupdduk	LSRPPPPP
Jzaatar	PVJPPPPP
Jzaru	WONPPMPP
Jzero	QQJPUOOP
Jzinger	NPMPSSOP
J\u5143\u6c14\u68ee\u6797	PPLPUPPP
J\u53c9\u70e7\u996d	PPNPRPPP
J\u5510\u626c\u3052\u5b9a\u98df	PPNPRPPP
J\u591a\u8089\u8461\u8404	PPLPTPPP
J\u6392\u9aa8\u4fbf\u5f53	PPOPPPTM
J\u70e7\u8089	NLOPVPPP
J\u70e7\u9e2d\u996d	LOPTPPRP
J\u756a\u8304\u7092\u86cb	PQOPPTLP
J\u8c2d\u4ed4\u7c73\u7ebf	OPQPPPPP
J\u8c46\u6d46	KUQPPPPP
K#0.000.5	ORNORUKO
K#0/003/4	QOOPSPNP
K#0/01	PMUPNPPP
K#01	RTQOKRNO
K#02	RXNNNPON
K#03	WTKOLNRO
K#04	XLPPKPPP
K#05	VJRPKSOP
K#exactg	IXPMYKRM
K#exactml	JRVPNROO
K#exactoz	ISNPRTPO
K#unitbite	RWOPJPMP
K#unitblock	KUPPPPPP
K#unitbottle	PVIPQPPP
K#unitbowl	QXNPLNPP
K#unitcan	LOWPNPPP
K#unitcarton	MROPPRPP
K#unitcup	MWSOLNRN
K#unitglass	RSMPOMSP
K#unititem	NUNPPOPP
K#unitpack	KTSPRONP
K#unitpiece	LVQPOQNP
K#unitpump	PLWPNPPP
K#unitscoop	QLWPNRLP
K#unitserving	MWOPNQNP
K#unitshot	PTKPQPPP
K#unitstick	PLUPNPPP
K#unittablespoon	KYNONSOP
K#unitteaspoon	MWMONNSP
K#w0half	LYOOOPMP
K#w1	ZJTOOLOO
K#w2	JQOORTSO
K#w2a	PWKPMRPP
K#w3	SPNPPNRP
K2%	MOPPURMP
K^	VUQLQMOL
Ka	VPPMQSMM
Kabout	QTPPNNPP
Kaccount	XMLPPPPP
Kactually	YKPPPMPP
Kadded	KPIO^POO
Kadmin	VMPPPNPP
Kaffair	VPPPPJPP
Kafter	TUMOKQNO
Kagain	XNMPOOPP
Kaged	GXPPPQPP
Kago	YNPPNMOP
Kairport	TNPPNPPP
Kajitama	OTMPPPPP
Kalien	LPPPTPPP
Kall	ZHQPPOPO
Kalmond	KTLPURNP
Kalso	RLPPPRPP
Kam	OQTPKORP
Kamericano	RWLPMNQP
Kany	UPOPMPPP
Kanyway	TOPPPLRO
Kapple	VONPQMPP
Kare	YLPPPMPP
Karound	NNSPPRPP
Kartichoke	MOSPQQOP
Kas	VIPPPRPP
Kasize	QTNOMSNO
Kasparagus	PTOPPPNP
Kat	TQQOMSKO
Kate	XMPOSKNP
Kaunitbit	IRRPORQP
Kaunitbowl	PPQPNQPP
Kaunitbox	UPPPPNMP
Kaunitglass	SSJPNTPP
Kaunitmug	SPOPQMPP
Kaunitpack	UKPPPPPP
Kaunitslice	POSPNQQP
Kaunitspoon	LWMPOQPP
Kavocado	LQUPOQPO
Kayam	NOPPRMSP
Kb	UKPPPPPP
Kbacon	TMPOSONO
Kbag	TONPULOP
Kbagel	LNMPWTPP
Kbaguette	MMLP[NRO
Kbaked	SMRPPPOO
Kbaklava	UJQPPPPP
Kball	NPMPQVMP
Kbamboo	NMSPRPPP
Kbanana	OPSOONTN
Kbar	OMMOXTLO
Kbarbecue	LTOPRPPP
Kbase	URQPNJPP
Kbasil	PNVPOPNP
Kbe	UKQPPPPP
Kbean	NUTOLPOO
Kbeansprout	TMQPONRP
Kbecause	MUNPOQPP
Kbechamel	OMUPOPPP
Kbeen	TPPPMPPP
Kbefore	PSNPPTLP
Kbetween	LRVPMPPP
Kbeverage	OSNPPPPP
Kbill	NSOPPPPP
Kbiscuit	SQOPSMNP
Kbit	NOSPNRPP
Kblueberry	WPNPMQNP
Kboth	UMQPPQMP
Kbottom	NRPPRNPP
Kbought	TPPPLPPP
Kbowl	OLOPTSPP
Kbox	QLOPRLST
Kboy	TPPPPLPP
Kbraised	RKUPOOQP
Kbranch	WOPPPKPP
Kbreadstick	MUOPMRQP
Kbreakfast	QTNPNMOT
Kbrew	OLPPVPPP
Kbrioch	SLOPTJTP
Kbroccoli	RSQPJROP
Kbroke	SMPPPPPP
Kbroth	POYPJOPP
Kbrown	MRSOKSQO
Kbrulee	MONPVPPP
Kbun	PMUOQPNO
Kburrito	OOOPWONN
Kbuttered	WJPPPPPP
Kby	XMMOMRPP
Kc	LTNPSPPP
Kcabbage	MUROMOQO
Kcaesar	SPTPMMPP
Kcafe	OWMOOOOP
Kcake	ISRORROP
Kcame	SLORPOPP
Kcandle	WIPPPPPP
Kcap	NMPPQUPP
Kcaper	NURPLPPP
Kcaramel	LQNPVRNP
Kcarb	UMPPPNPP
Kcard	TLLPSPPP
Kcarrot	MPSOQSNO
Kcashew	VMOPQSMN
Kcelery	LPSPORQP
Kcentre	PIZPPNPP
Kchana	NPPPOVMP
Kchashu	MPTPPNPP
Kchawal	TLPPPPPP
Kcheddar	OOQOPRQO
Kcheeseburger	IRPPPUPP
Kcheesecake	LTSPMQPP
Kchicken	MPUORRLO
Kchip	JWNOPVLO
Kchocolate	OSMOURMN
Kchole	RJTPPQOP
Kchop	KUPPQQOP
Kchorizo	ONTPNRPP
Kchow	OKPPSTPP
Kchoy	PTNPONQP
Kchunk	MSOPQPPP
Kchutney	LRUPLNTP
Kciabatta	RJSPQPPP
Kclam	PKRPSQPP
Kclock	TLPPPPPP
Kcoated	MKOPXQPP
Kcoating	ONLPYPPP
Kcob	PMSPOSOP
Kcocoa	LPSPPPPP
Kcoffee	PUKORPOO
Kcoke	RUMPLPQP
Kcolada	VMPPPMPP
Kcold	QTPPNLQP
Kcoleslaw	LSVPIORP
Kcollard	MTSPLPPP
Kconsult	TLPPPPPP
Kcooked	PRKOSQPP
Kcooky	KUOPUOOP
Kcool	PKTPQQPP
Kcorn	IOWPQPPP
Kcornflake	WIRPPOPP
Kcourtesy	SMPPPPPP
Kcovered	OLUPNROP
Kcrab	JSUOMPQP
Kcracker	JUQOLTPQ
Kcrayfish	LWPPPNPP
Kcream	MWPOLQPO
Kcreamer	QQMPSMQP
Kcreme	JVQPLTOP
Kcroissant	LNQPRUPP
Kcrowned	LSPPORPP
Kcrunch	LSUPMPPP
Kcrust	QKKO]NPP
Kcube	RPMPQQPP
Kcucumber	MQSOPPPO
Kcup	HOOPTUQP
Kcurry	PLQOVOOO
Kcut	QLQPPVLP
Kd	VPPPNONO
Kdad	WIPPPPPP
Kday	]MOPOKOO
Kde	RSIPTNPP
Kdeli	MSPPPPPP
Kdidnt	XQMONMPP
Kdinner	MQMO\\KOQ
Kdip	LZKPPPPP
Kdipped	LNVPPQPP
Kdipping	MVMPPOQP
Kdog	WNNPONPP
Kdone	YLPPMOOP
Kdoor	VLNPPPPP
Kdosirak	LTPPPPPP
Kdoubanjiang	PKVPOPPP
Kdouble	MQVPMPPP
Kdough	NTOPOPPP
Kdoughnut	MNOPTRPP
Kdrained	OK[PLPPP
Kdrank	JWMPRPPP
Kdressing	MQNPUOPP
Kdried	KRUPKQSP
Kdrink	HWNOVPOO
Kdrive	SPPPPMPP
Kdrop	PTLPPQPP
Kdry	ORNPRROO
Kduck	KUOPQNQP
Keach	VNOPOQNP
Kearl	LSPPROPP
Keasy	PULPOPPP
Keat	MRSPNPPP
Keaten	NPSRKPRP
Keating	YMPPNJRP
Kedam	PMSPPPPP
Kedamame	PQOPPROP
Kegg	NOSPOSPO
Keggplant	NPTPOPPP
Kenergy	^UIOKLOO
Kess	KPPPUPPP
Keverything	PROPOPPP
Kextra	OUOPNQOO
Keye	YIOPPPPP
Kf	WOOPPLPP
Kface	[FOPPPPP
Kfast	WLPPPNPP
Kfat	HRJO^OOP
Kfever	VNLPOPQP
Kfigure	RJTOSMQO
Kfilled	GTRPRQOP
Kfillet	NNPPQTPP
Kfilling	NKYPMQPP
Kfinger	KPOPPWOP
Kfinish	KONPWPPP
Kfinished	VNNOQOOP
Kfish	QLSPOROO
Kfishball	PNVPMPPP
Kflake	NSMPRORP
Kflat	UJMPUPOP
Kflavored	KL[POPOP
Kfloss	NSOPSMPP
Kfog	VJPPPPPP
Kfor	[LMNWJNO
Kfree	UNNPPPPP
Kfridge	TONPOPPP
Kfried	JPSORSOO
Kfrijole	KQTPPPPP
Kfrosted	KTOPPQPP
Kfrozen	MQPPUPNP
Kfruit	KUMPRRPO
Kfry	ISOPTTLQ
Kgai	NTPPOPPP
Kgalbi	WJOPPPPP
Kgarden	NWPPJRPP
Kgarlic	LXNNQPPO
Kgave	SPPPPMPP
Kgeneral	UKPPPPPP
Kget	WLOPOOPP
Kghee	KWNPPMTP
Kginger	KRRPPQPP
Kgirl	ULPPOSMP
Kgoal	UPPPOLPP
Kgolden	QUQPMMPP
Kgone	XLOPPMPP
Kgoogle	TMPPPOPP
Kgot	YLPPQIRP
Kgourd	QNUPKPPP
Kgrain	KTQPOQPP
Kgrande	PMQPSPPP
Kgrape	RROOPPON
Kgrapefruit	UOKPQPPP
Kgreek	PYKPPLOP
Kgreen	KUNORPQO
Kgrilled	SPRONOOO
Kgrissini	PTNPNPPP
Kguinea	VJPPPPPP
Khad	]POONJNO
Khair	WJOPPPPP
Khaldi	TLPPPPPP
Khalf	QSPPMRNP
Khalfsugar	OPUPMPPP
Kham	OOVOQOMO
Khand	MUPPOPPP
Khar	UHSPPPPP
Khaving	UOPPPLPP
Kheart	MUOPOQPP
Khelping	SPPPPJSP
Khere	WOPOPLOP
Khike	UPOPNNPP
Khoisin	QLOPRRPP
Khome	SUQPLMPP
Khomemade	IMGOhNNO
Khoney	LWQOLQQO
Khorseradish	OXLPMQPP
Khot	QRSPNQLP
Khotcake	JVPPPPPP
Khour	UPNPOLQR
Khouse	XMPPNNPP
Khungover	VPPPPJPP
Ki	[POOPIPO
Kiced	MUNORNRO
Kicing	PKRPSPPP
Kidli	KSPPRRPP
Kim	ULOQPOPP
Kinside	NF\\PORPP
Kinto	IOVPSPOP
Kipa	NPPPRPPP
Kis	\\KOONMPO
Kit	QOVOMPPO
Kitem	ULPPPMRP
Kjalapeno	POUPLOQP
Kjam	TTOOKOQO
Kjerky	VLPPPNPP
Kjjim	PTNPNPPP
Kjuice	KQOOTPQP
Kjujube	SPQPLPPP
Kjust	UONONSNP
Kk	SRPPPJQP
Kkaapi	OVOPPLPP
Kkacang	PSSPJPPP
Kkcal	LNOPOPSU
Kkernel	QMNPTPPP
Kketchup	QMUPNPPP
Kkid	VJSPMPPP
Kkimbap	SLPPRPPP
Kkimchi	MTRPNORP
Kkind	VKTPKNRP
Kkitchen	UPPPPONP
Kkiwi	PWOPJNRP
Kknife	UMPPPNPP
Kkombucha	ONMPUPPP
Kkopitiam	OPVPMOOP
Kkoya	PPLPUPPP
Kl	TNMPQPPP
Klanded	TLPPPPPP
Klarge	KOPPUQPP
Klasagna	OMPPOUPP
Klassi	NUQPLQPP
Klatte	NPLOWQQN
Klavosh	PWNPKPPP
Klaw	ULPPOPPP
Klayer	KQUPOPPP
Klayered	OLXPMPPP
Kleaf	TNMPRPOP
Klech	PQTPKPPP
Klecture	UNOPNPPP
Kleek	MNOPWPPP
Kleft	ORRPMQOP
Klemon	QUMQONOO
Klemonade	NKSPSQPP
Klettuce	SNUOMNPP
Klight	MTIPUSOP
Klightly	KUPPPPPP
Klike	RNOOOTPO
Klime	PRRPMROP
Kline	WKPPPOPP
Klinguine	OONPSSNP
Kliving	KUPPPPPP
Klog	VKPPPOPP
Klogging	TOPPPMPP
Klol	\\JOKPOQP
Klolly	OPPPPUMN
Klong	NOVPNQPO
Klorraine	UKPPPPPP
Klotus	TMOPPQPP
Klowsugar	NMRPSPPP
Klox	LOOPQSQP
Klunch	UQROMIRR
Kluncheon	OTRPKPPP
Km	VORPOKPP
Kmacaron	TLPPPPPP
Kmade	TLNOUNPP
Kmaki	RJSPPSOP
Kmango	RNNPOSQO
Kmapo	QKTPPPPP
Kmarathon	WLPPPMPP
Kmargarine	KSLPVPPP
Kmarinara	LSRPOORP
Kmarinated	TPNPNMSP
Kmary	OOVPMQOP
Kmasala	LTLPTPPP
Kmash	QTOPONPP
Kmashed	SQRPPKPP
Kmask	ZINPPPPP
Kmatcha	MVMPSNPP
Kmayonnaise	LOYOOOPO
Kme	[FOPPOPP
Kmeal	RVPPRKMN
Kmean	VLQPPPMP
Kmeant	TLPPPPPP
Kmeat	LLMP^OOP
Kmeatball	OPQPROPP
Kmedium	IOQPWQOP
Kmelt	XLPPQLPP
Kmexican	POPPTLQP
Kmi	WKPPQNPP
Kmilk	GRSNVORO
Kmin	YMKPOPPP
Kmince	RMTPLQQP
Kminestrone	POSPMQPP
Kmini	HVLPTRPP
Kmint	IWQPNQQP
Kmix	LOPPUUMO
Kmixed	QITPRPPP
Kmode	XJOPPPPP
Kmore	UUOPNNLP
Kmozzarella	RLVPLPQP
Kmuesli	UNOPNPPP
Kmuffin	PQMPVMOP
Kmum	TNPPRLQP
Kmuscat	KQPPPUPP
Kmy	YOQOLLOP
Knaan	OVNPJWKP
Knail	ZFPPPPPP
Knapa	OLVPOPPP
Knasi	OSKPTPPP
Knever	VNPPPPLP
Knew	UMNPPPPP
Knext	UMOPPOPP
Knight	YNPPNLNQ
Kno	RMTPRHSP
Knondairy	NPMPXOPP
Knonfat	HXMPUOPP
Knothing	PSNPPQOP
Knugget	VMOPPPNP
Knutella	PSPPPLRP
Ko	OUMPOKVP
Koat	NMQPUQOP
Koff	QKOPPUPP
Koil	TRNPKNTO
Koj	LXOPMPPP
Kolive	RRVOIOOO
Komelette	S\\NOPEOO
Konce	ITPSPPPP
Kone	OPPPPULP
Konion	OJYOMSOP
Konly	WOPPNJRP
Koolong	NQPPOULP
Korange	UULPMOOO
Korzo	QRKPRPPP
Kother	SQNPPPPP
Kout	UOOONOPP
Koven	VROPOKPP
Kover	PNWOJRPO
Koyster	LXLPPQOP
Kp	NPPPPMPU
Kpad	VJPPPPPP
Kpain	UOPPPLPP
Kpakora	RTPPMMPP
Kpale	PTPPPLPP
Kpancake	UPNPNPOP
Kpancetta	TLOPRPPP
Kpanini	MJNPYPPQ
Kpapadum	PUHPSQOP
Kpapaya	VPNPNOQP
Kparatha	XKOPNPPP
Kpassata	PPUPLPPP
Kpasta	NPLPVOQP
Kpaste	PTUPHPPP
Kpastry	LPWPNOPP
Kpatty	MUNPQPOP
Kpav	NLUPPQPP
Kpayday	SPSOOMPP
Kpea	QQSPMQOO
Kpepper	QMWOLSNO
Kpepperoni	JWOPPROP
Kpepsi	PTMPORNP
Kperilla	MOTPQPPP
Kpesto	MWOPMPPP
Kpickle	TSOONNOO
Kpickled	KVTOMPPP
Kpie	UHSPSPNP
Kpiece	JNRPQTQP
Kpimm	PTPPLPPP
Kpinto	ONXPLPPP
Kpizza	MSPOSNOO
Kplain	RHTPPSOP
Kplan	YLOPPMPP
Kplantain	OVMPOPPP
Kplate	JTQPMPTP
Kplatter	KTOPRPPP
Kplum	NSQPOPMS
Kpm	SQQPMNPP
Kpoached	MQQOOSPO
Kpoachy	PMOPTPPP
Kpoha	TLPPPQPP
Kpoint	WPPPMMPP
Kpok	OOUOMPPP
Kpollo	RIRPSPPP
Kpop	JRRPRQPP
Kporch	SMPPPPPP
Kpork	NMVOSOOO
Kportion	KPPPPPUP
Kpot	SJPPRQQP
Kpotato	MROORQPO
Kpowder	SNNPTONP
Kpretzel	RSNPSMOO
Kprince	POUPLPPP
Kproblem	XHPPPPPP
Kprovolone	LMVPPRPP
Kpudding	LRPPPRPP
Kpuerto	MMKP\\PPP
Kpuff	MPTPMTOP
Kpumpkin	QMQORPPP
Kpuree	ONSPONTP
Kpurple	PVMPMPPP
Kquesadilla	MPLPSSPP
Kradish	RRRPJQOP
Kragu	OLQPSPPP
Krain	VONPOPOP
Kramyeon	TOQPPMMR
Kran	UKPPPPPP
Kranch	NZNPJPPP
Krasam	QLSPPPPP
Kraspberry	PXJPOQNP
Kred	MQSPNUMP
Kregular	LNRPTPPP
Krelish	LWOPMPQP
Krepeat	XHPPPPPP
Kreport	TLPPPPPP
Krest	NPOPPOVO
Kribbon	NOTPOPPP
Krican	OLOPWPPP
Krice	PQTOQRKN
Kripe	OMOPOWOP
Krisotto	QMOPUNPP
Kroad	UMOPPPPP
Krock	PLRPPRPP
Kroll	JNOOVRQO
Krolled	NKWPOQPP
Kroom	NSPPOPPP
Kroti	PNNPTYHP
Kround	RNSPOOOP
Krs	OPPPPNUO
Krum	MRPPQPPP
Krun	VMSQNMPP
Krye	NVRPKPPP
Ks	SROPLPPP
Ksabrina	UNMPPPPP
Ksabzi	OQTPMPPP
Ksage	NPTPNORP
Ksagu	PPPPPKUP
Ksaid	UMPPOPPP
Ksake	NRNPPULP
Ksalad	ORKOVPQO
Ksalsa	PRQOOMQP
Ksalt	PPQPVJPP
Ksam	VMPPPMPP
Ksambal	OUMPONRP
Ksambar	QSRPKPPP
Ksamosa	SMOOORQO
Ksandwich	NOLOZQNO
Ksat	VQNPLPPP
Ksauce	OOQNSORO
Ksauerkraut	LOQPPTPP
Ksay	[GPPPPPP
Kscallion	MQWOMQOP
Kscone	SNRPOROM
Kscoop	QLQPRQQO
Kscrambled	SIMPVRPP
Ksea	KRQPPSPP
Kseafood	RNOPUMOP
Kseasoning	JTPPRPPP
Kseat	VPPPNMPP
Kseaweed	QPRPMRNP
Ksecond	QSNPNPPP
Kseed	NUMPOQPP
Kseltzer	OSJPTPPP
Ksession	WMPPPLPP
Kset	TPNPRNPP
Kshake	LPNPVSON
Kshaped	VPPPPJPP
Kshift	VKPPPOPP
Kshiitake	PNLPVPPP
Kshortbread	JUPPPRPP
Kshot	ITOPQTPP
Kshrimp	KRTPMQSO
Kside	OWIPPRPP
Ksilk	LTPPPPPP
Ksimmered	MPUPMQPP
Ksingle	NPNPTPPP
Ksize	KOSPPOTP
Ksized	IPPPPURP
Kskin	NPMPVPOP
Kskinon	NOOPTPPP
Kskipped	PSQPLMSP
Ksky	WLPPONPP
Kskyr	SLNPSMSP
Kslaw	LTTPNOPP
Ksleep	VPPPPJPP
Kslice	GPPOSTTO
Ksliced	NNVPMPQP
Ksmall	ISUPRNPP
Ksmoothy	KRMPWQOO
Ksoaked	OLUPPPPP
Ksoda	KUTOOQNP
Ksorry	XPPPPKPM
Ksoup	RVKOSKQO
Ksour	MRUPLQPP
Ksourdough	JQRPSQOP
Kspaghetti	MQQPRNRP
Ksparkling	NUMPROPP
Kspear	PPNPOTPP
Kspicy	FTTPRPPP
Kspin	WOPPPOPL
Kspinach	PPUPKPQO
Kspread	MYMPNPPP
Ksquare	JOQPPVPP
Ksriracha	PTNPNPPP
Kstar	UPPPPLPP
Kstart	SRPPPLOP
Ksteamed	RRQPNMPP
Kstill	TMRPPNPP
Kstore	SNOPRMOS
Kstrawberry	NTPOOSMP
Kstrip	PQSPNPOP
Kstuck	TKPPPRPP
Kstuffed	LQPPPTPP
Kstuffing	MSQPOPQP
Ksub	NSOPTLPP
Ksugar	NTQQLQPP
Ksugarfree	KMNPWRRP
Ksultana	TLPPPSMP
Ksummer	SLPPQPPP
Ksupper	URPPNKPP
Ksweet	OSSOJPRO
Ksweetened	MMNPXPPP
Kswiss	UJVPNMPP
Ksyrup	MPUPOPQO
Ktaco	LMNPWUMP
Ktakoyaki	VMPPPNPP
Ktamago	LNUPNSPP
Ktartare	OMVPNPPP
Ktau	LRQTLQPP
Ktea	OWIOSNPP
Kteh	MVMPQPPP
Ktemperature	JPVPPPPP
Kteng	VOMPNPPP
Kteriyaki	KUQPQOOP
Kth	ZGPPOPPP
Kthali	NUNPOPPP
Kthat	VRQPPGQP
Kthey	VNPPPMPP
Kthi	YOOPOKPP
Kthick	NNPPUPOP
Kthin	ISPPPTPP
Kthousand	PJWPPPPP
Kthreeinone	KWOPPOPP
Kthroat	SMPPPPPP
Kthrough	UMQPOOPP
Ktiny	LQPPPTPP
Kto	[ONOMLPO
Ktoast	VPLOTMNO
Ktoday	_MOOMLON
Ktoffee	QJWPNPPP
Ktofu	TPSOMLPO
Ktomato	MQUOPRNO
Ktomorrow	XPOMPPMP
Ktongue	LQPPPSPP
Ktonic	ITOPRRPP
Ktonight	SNPPPPPP
Ktoo	LRPPNUOO
Ktop	SXJOOOOO
Ktopped	KRSPPQPP
Ktopping	SMNNULRP
Ktortellini	QRPPPMPP
Ktortilla	QKQPOZLP
Ktoum	PNMPUPPP
Ktreat	WPOPMMOP
Ktrimming	OPMPTPPP
Ktsukune	NPVPLPPP
Ktuna	MTPPPPPP
Ktutorial	TLPPPPPP
Ktype	UMJPVPOP
Kunder	QLUPNQPP
Kunsalted	KNQPVPPP
Kunsweetened	RQIPUPPP
Kup	USMONOOO
Kus	UKPPPPPP
Kvalley	JPPPPTSP
Kvanilla	OSRPLSMP
Kvegan	PMMPVPPP
Kvegetable	QOOOWLPO
Kverde	PTMPOPPP
Kvide	PKTPQPPP
Kvinaigrette	PQSPMOQP
Kvinegar	TKPOPQPP
Kvista	UKPPPPPP
Kwafer	UPPPMOOP
Kwaffle	OQQPPROP
Kwait	]NMPPMKP
Kwalk	UNPPPMPP
Kwanted	WKPPPOPP
Kwas	VKLNZNOO
Kwatched	VJPPPPPP
Kwatermelon	NVNPRMPP
Kway	PQPPNRPP
Kwe	ZINPQMPP
Kweekend	XJOPOPPP
Kwell	VSPPOIPP
Kwendy	NPOPSPPP
Kwent	RMPPPRPP
Kwheat	PQJPVOQP
Kwhich	EPHOgOOO
Kwhite	LNROVQNO
Kwhole	SJWPLQOP
Kwholemeal	SGPPWOPP
Kwild	MUNPPQPP
Kwine	SVPPLMNP
Kwinter	PWKPNPPP
Kwolf	OTOPNPPP
Kwon	TNROLPPP
Kwonton	OORPOQQO
Kwork	WLQPMPOP
Kworth	\\HOPMPOP
Kwrap	WFMOXOQO
Kwrapped	MLWPQPPP
Kyam	OJVPRPPP
Kyogurt	MUQPONQP
Kyolk	OJWPQPOP
Kyorky	PNVPLPPP
Kyoutiao	ROKPUPPP
Kyum	NPOPPSPP
Kzero	MULPTOOP
Kzucchini	MSQPMPRP
K\u5473	MOWPLPPP
K\u5b8c	VPOPKPPP
K\u6cb9\u6761	QOMPTPPP
K\u73cd\u73e0	MOOPUPPP
K\u83dc	QPRPJSOP
K\u8c46\u6d46	LTPPPSMP
K\u997a\u5b50	OUPPPLPP
K\u9ebb\u9171	NVMPOPPP
K\uba78\uce58\ubcf6\uc74c	PVMPNPPP
L#01  banana	OOSPPPPP
L#01  corn	PTLPPPPP
L#01  donne	UMOPOPPP
L#01  go	ULPPPPPP
L#01  lemon	TLPPPPPP
L#01  mochi	PLTPPPPP
L#01  nest	VMOPOPPP
L#01  pav	PQOPPPPP
L#01  pita	PKUPPPPP
L#01  roll	UMPPNPPP
L#01  t	VKOPOPPP
L#02  biscuit	VJQPOPPP
L#02  carrot	PLTPPPPP
L#02  dumpling	PSNPPPPP
L#02  egg	QKSPQPPP
L#02  frozen	PKVPPPPP
L#02  mandu	PWIPPPPP
L#02  more	VKOPPPPP
L#02  nos	WLOPOPPP
L#02  orange	RKSPPPPP
L#02  pav	PKVPPPPP
L#02  pod	VJPPPPPP
L#02  rasher	TKQPPPPP
L#02  seed	YHPPPPPP
L#02  spicy	OPLPUPPP
L#02  spray	VKPPOPPP
L#02  t	VJPPPPPP
L#02  tender	KUPPPPPP
L#02  ula	UKPPPPPP
L#02  wrap	RLSPOPPP
L#02 - #01	UPPPOMPP
L#02 in - #01	PPPPTMPP
L#04  cooky	LTPPPPPP
L#04  my	LPSPQPPP
L#04 - 50%	PPMPSPPP
L#exactg  #exactg	SPPPPRLP
L#exactg  arugula	PNRPPPPP
L#exactg  baked	MOTPPPPP
L#exactg  beef	PLTPPPPP
L#exactg  chia	PMSPPPPP
L#exactg  crisp	NUOPOPPP
L#exactg  dry	QLTPPPPP
L#exactg  each	UNOPOPPP
L#exactg  glass	PMPPPTPP
L#exactg  greek	OKVPPPPP
L#exactg  jumbo	PRTPPJPP
L#exactg  oat	PIWPPPPP
L#exactg  onion	PTLPPPPP
L#exactg  podded	NNTPPPPP
L#exactg  port	UKPPPPPP
L#exactg  protein	VMMPQPPP
L#exactg  raw	OLVPPPPP
L#exactg  roasted	PTLPPPPP
L#exactg  rump	PNSPPPPP
L#exactg  serving	OMPPPUPP
L#exactg  sesame	PLTPPPPP
L#exactg  skinless	PPLUPPPP
L#exactg  sour	MTNPPPPP
L#exactg  sugar	YKLPQPPP
L#exactg  whole	STRPPMKP
L#exactg  yogurt	PMTPPPPP
L#exactg of almond	LVNPPPPP
L#exactg of boiled	LUOPPPPP
L#exactg of brewed	LTPPPPPP
L#exactg of buttery	UKPPPPPP
L#exactg of chewy	UKPPPPPP
L#exactg of chilled	SMPPPPPP
L#exactg of cooked	IYOPPPPP
L#exactg of custard	UKPPPPPP
L#exactg of homemade	KUPPPPPP
L#exactg of juicy	TLPPPPPP
L#exactg of pepper	WJOPPPPP
L#exactg of pillowy	QOPPPPPP
L#exactg of raw	MTOPPPPP
L#exactg of sticky	UKPPPPPP
L#exactg of sunny	VJPPPPPP
L#exactg of syrup	UKPPPPPP
L#exactg of tangy	TLPPPPPP
L#exactg of toasted	ORPPPPPP
L#exactg of warm	XHPPPPPP
L#exactg of wholemeal	OSPPPPPP
L#exactjin  #02	MNPPPUPP
L#exactml  #w2	PUPPPLPP
L#exactml  diet	PXHPPPPP
L#exactml  orange	PLTPPPPP
L#exactml  semi	MMUPPPPP
L#exactml  soy	PMTPPPPP
L#exactml  unsweetened	OKVPPPPP
L#exactml  water	PMSPPPPP
L#exactoz  cold	MSPPPPPP
L#exactoz  glass	PUPPPKPP
L#unitbite of a	VPPPPJPP
L#unitcup  cooked	MOUPPPPP
L#unitcup  corn	PLTPPPPP
L#unitcup  dry	MLWPPPPP
L#unitcup of bright	TNPPPPPP
L#unitcup of chunky	TLPPPPPP
L#unitpiece  spicy	NMUPPPPP
L#unitshot  extra	KPUPPPPP
L#unitslice  buttered	OTNPPPPP
L#unitslice of bread	PLTPPPPP
L#unitslice of wholemeal	PLUPPPPP
L#unitsquare of chocolate	PSMPPPPP
L#unittablespoon  vinaigrette	PMSPPPPP
L#w0half  egg	PKUPPPPP
L#w0half  lemon	PMTPPPPP
L#w0half  lemonade	NNUOPPPP
L#w0half  milk	NOVONPPP
L#w0half  rice	QNKPVPPP
L#w0half  roll	TLPPPPPP
L#w0half  strength	LPOPUPPP
L#w0shared  platter	TPOPNPPP
L#w1  batata	PLTPPPPP
L#w1  energy	PPPPUQMN
L#w1  ripe	VNMPPPPP
L#w1  roll	TNPPOPPP
L1  meat	PPSPMPPP
L2  vegetable	PPTPMPPP
L^  #unitclove	PTPPPLPP
L^  #unitfinger	OTPPPLPP
L^  #unitpot	PUPPPLPP
L^  #w0a	MMPPPWPP
L^  #w0split	ONPPPTPO
L^  30%	TLPPPPPP
L^  5	TLPPPPPP
L^  amul	LTPPPPPP
L^  arugula	VJPPPPPP
L^  aunitside	TPPPPLPP
L^  avocado	UKPPPPPP
L^  b	VJPPPPPP
L^  banana	LTPPPPPP
L^  benedict	TLPPPPPP
L^  bfast	VJPPPPPP
L^  bison	MSPPPPPP
L^  blood	TLPPPPPP
L^  bourke	LTPPPPPP
L^  brandy	UKPPPPPP
L^  burnt	UKPPPPPP
L^  burrito	MSPPPPPP
L^  candy	TLPPPPPP
L^  celestial	LTPPPPPP
L^  cereal	LTPPPPPP
L^  champagne	UKPPPPPP
L^  chippy	LTPPPPPP
L^  club	KUPPPPPP
L^  combo	KUPPPPPP
L^  compose	LTPPPPPP
L^  cooky	TLPPPPPP
L^  costco	TLPPPPPP
L^  crisp	NSPPPOPP
L^  crispy	JVPPPPPP
L^  ctr	MTPPPPPP
L^  cu	LUPPPPPP
L^  cutting	SMPPPPPP
L^  dabba	WIPPPPPP
L^  dinner	VJPPPPPP
L^  double	MTPPPPPP
L^  durian	LTPPPPPP
L^  elevense	UKPPPPPP
L^  extra	KUPPPPPP
L^  fish	LUPPPPPP
L^  foam	VKPPPPPP
L^  free	SMPPPPPP
L^  fried	NSPPPPPP
L^  fry	JVPPPPPP
L^  full	KUPPPPPP
L^  girl	ULPPPPPP
L^  grande	MNPPPUPP
L^  graze	LTPPPPPP
L^  gs	HXPPPPPP
L^  gujju	LTPPPPPP
L^  half	TLPPPPPP
L^  harmless	LTPPPPPP
L^  hoesik	UKPPPPPP
L^  homemade	RNPPPPPP
L^  hong	KUPPPPPP
L^  innocent	KUPPPPPP
L^  inside	KUPPPPPP
L^  item	UPPPPKPP
L^  jar	OVPPPKPP
L^  kena	SMPPPPPP
L^  kind	LTPPPPPP
L^  konbini	LTPPPPPP
L^  layover	ULPPPPPP
L^  leftover	VJPPPPPP
L^  london	LTPPPPPP
L^  louisa	KUPPPPPP
L^  madeleine	VJPPPPPP
L^  manner	KUPPPPPP
L^  marigold	KUPPPPPP
L^  meal	ULPPPPPP
L^  medium	NNPPPTPP
L^  mint	UKPPPPPP
L^  mon	TLPPPPPP
L^  mr	UKPPPPPP
L^  mtr	LTPPPPPP
L^  nashta	TLPPPPPP
L^  natto	MSPPPPPP
L^  new	TLPPPPPP
L^  noodle	MSPPPPPP
L^  office	UKPPPPPP
L^  olive	UKPPPPPP
L^  omad	TLPPPPPP
L^  open	LTPPPPPP
L^  pack	NWPPPLPP
L^  pan	LTPPPPPP
L^  payday	UKPPPPPP
L^  playmade	MSPPPPPP
L^  prof	TLPPPPPP
L^  protein	SNPPOPPP
L^  quest	NSPPPPPP
L^  ramen	KUPPPPPP
L^  raw	NUNPPOPP
L^  red	VKPPPPPP
L^  regular	OMPPPTPP
L^  rokeby	MSPPPPPP
L^  roll	LTPPPPPP
L^  saffola	LTPPPPPP
L^  sage	TLPPPPPP
L^  sahur	UKPPPPPP
L^  salad	NSPPPPPP
L^  saw	UKPPPPPP
L^  scroll	LTPPPPPP
L^  shady	UKPPPPPP
L^  sheet	MUPPPOPP
L^  short	WIPPPPPP
L^  small	TMPPPOOP
L^  soft	KUPPPPPP
L^  soup	LUPPPPPP
L^  sour	VKPPPOPP
L^  steak	KUPPPPPP
L^  sticky	MSPPPPPP
L^  sunday	RNPPPPPP
L^  surf	LTPPPPPP
L^  sweet	ULPPPPPP
L^  tall	MOPPPUPP
L^  tea	TLPPPPPP
L^  tricep	SMPPPPPP
L^  tuna	NNUPPPPP
L^  twice	LTPPPPPP
L^  twining	LTPPPPPP
L^  upper	LTPPPPPP
L^  vegetarian	KUPPPPPP
L^  warm	JVPPPPPP
L^  wholefood	SMPPPPPP
L^  wine	SMPPPPPP
L^  yupdduk	MSPPPPPP
L^  zi	SMPPPPPP
L^  \u4e0a\u73ed\u6478	TLPPPPPP
L^  \u591c	VJPPPPPP
L^  \u5988\u5988	UKPPPPPP
L^  \u5c0f\u9f99\u867e	UKPPPPPP
L^  \u663c	UKPPPPPP
L^  \uc57c\uc2dd	TLPPPPPP
La  big	VJPPPPPP
La  bowl	NTPPPLRP
La  cafe	KUPPPPPP
La  cereal	VJPPPPPP
La  crackling	TLPPPPPP
La  deep	WJPPPPPP
La  double	UKQPPPPP
La  extra	VLOPPPPP
La  fastfood	TPMPOPPP
La  free	WIPPPPPP
La  frozen	LSRPPPPP
La  full	ULPPPPPP
La  go	LPPPTPPP
La  kaiser	MMVPPPPP
La  microwave	LTPPPPPP
La  mugful	UKPPPPPP
La  nana	LTPPPPPP
La  nip	UKPPPPPP
La  nonfat	NVNPOOPP
La  orange	MUOPOPPP
La  papad	PKUPPPPP
La  pasta	TLOPPPPP
La  peach	NWKPPPPP
La  pickle	UNMPPPPP
La  pineapple	LTPPPPPP
La  plain	JOWPPPPP
La  poached	OTMPPPPP
La  pork	PRNPPPPP
La  potato	MMTPRPPP
La  rice	WLNPPPPP
La  schmear	UKPPPPPP
La  second	WKPPOPPP
La  simple	SMPPPPPP
La  sliced	NUMPPPPP
La  sub	OMUPNPPP
La  sugar	OMUPPPPP
La  sunny	PSNPPPPP
La  ting	KVOPPPPP
La  warm	WJOPPPPP
Labout  #03	KPPPPVPP
Labout  #04	HPPPPSVP
Labout  #w0a	VPPPPNMO
Labout  #w4	LOOPPRUP
Lactually  #w2	LPPPPPTP
Ladded  a	KPPPPUPP
Ladded  bacon	NVLOPPPP
Ladded  fat	MPOOUPPP
Ladobo , with rice	PLPPTPPP
Lafter  #w2	VPPPPPKP
Lalmond  milk	OONPUPOP
Lalphabet  soup	TLPPPPPP
Lalphonso  mango	PMLPWPPP
Lamti  bhaat	PTPPLPPP
Lapple , sliced	VPKPPPPP
Lapprox  energy	PPPPPPLT
Lapricot  #w0half	PPPPVPJP
Lare  #w2	TPPPPMOP
Laround  #w3	VPPPPPLP
Lasahi  dry	OPLPUPPP
Lass  a	TPPPPMOP
Lassembled  a	VPPPPJPP
Lat  #01	TPPPPONP
Lat  #02	XPPPPJNP
Lat  #03	UPPPONOP
Lat  #w0half	RPPPPOOP
Lat  #w2	UPPPPOMP
Lat  aunitbit	LPPPPTPP
Lat  energy	LPPPPPYK
Lat  olive	SMPPPPPP
Lat the cheshire	SMPPPPPP
Late  #01	LPPPPPTP
Late  #02	IPPPPQVP
Late  #03	KPPPPTRP
Late  #w0half	LPOPPQPT
Late  #w0three	NPPPPPVL
Late  #w1	JPPPPQUP
Late  #w2size	PPPPPNSP
Late  a	LPPPPRRP
Late the whole	MOPPPTPP
Launitbite of tomato	WIPPPPPP
Launitbowl of warm	SMPPPPPP
Launitcup of broccoli	PJVPPPPP
Launitcup of oat	PMSPPPPP
Launitcup of spicy	TLPPPPPP
Launitcup of whole	PLUPPPPP
Launitglass of warm	LTPPPPPP
Launitknob of butter	PLUPPPPP
Launitslice with pepperoni	PMTPPPPP
Lavocado  #w0half	PPPPOLUP
Lavocado  rice	PLQPSPPP
Layam with nasi	PLTPPPPP
Lbacon  #02	PPPPPKVP
Lbacon  avocado	PJPPWPPP
Lbagel  scooped	NNYPLPPP
Lbagel with lox	PWLPNPPP
Lbakar  kaya	PPTPLPPP
Lbaked  by	MPPPSPPP
Lbanana  #01	OPPPPMUP
Lbanana  kinako	OUPPLPPP
Lbanana  oat	PLOPUPPP
Lbar  #exactg	SPPPSOKP
Lbar  coffee	PNVPLPPP
Lbar  energy	PPPPPPUL
Lbar  lemon	PMVPNPPP
Lbar  peanut	PNUPMPPP
Lbarli  iced	NOMOWPPP
Lbeans  #02	PPPPPULP
Lbeans  cheese	PUOPLPPP
Lbeans , rice	PTLPPPPP
Lbeans and rice	PKPPUPPP
Lbeef  ragu	PPLPTPPP
Lbeef  rice	PLPPTPPP
Lbeef  shank	PPLPUPPP
Lbeef  yolk	OPUPLPPP
Lbeef and mustard	PLPPUPPP
Lbeef or pork	POKPWPPP
Lbeer  battered	PNLPVPPP
Lbeer  figure	IPPPWPPP
Lberrys  energy	PPPPPPKV
Lberrys  oat	PVOPJPPP
Lbig  apple	ULOPPPPP
Lbig  cheese	UKPPPPPP
Lbiryani  chicken	PPUPKPPP
Lbiryani  mutton	PPUPKPPP
Lbiscuit  base	IPPPXPPP
Lblack  sesame	PONPSPPP
Lblack and white	OOMPWPPP
Lblanket  burrito	UKPPPPPP
Lboiling  water	SPLOSPPP
Lbought  egg	UKPPPPPP
Lbowl  #exactg	OPPPPTKS
Lbowl  base	UPMPNPPP
Lbowl  rice	POUPLPPP
Lbowl , beef	PPMPTPPP
Lbread  #unitslice	PPPPPKVP
Lbread  butter	PWPPJPPP
Lbread , with melted	PLNPVPPP
Lbread , with raisin	PLOPUPPP
Lbreakfast  energy	NPPPPPPT
Lbreakfast of croissant	POTPMPPP
Lbreast , skinless	PPVPJPPP
Lbroccoli  rabe	OPNPTPPP
Lbrought  a	LPPPPUOP
Lbuckwheat  noodle	PPHPXPPP
Lbuldak  #02	PPPPVOKP
Lbulgur  ezme	NUOPNPPP
Lbun , large	OPNPUPNP
Lburger  double	MOVPNPPP
Lburger  no	TPQPLPPP
Lburger  special	MOOPUPPP
Lburger with cheese	PQSPLPPP
Lburger with the lot	POKPWPPP
Lburned  energy	VPPPPOPK
Lburrito , with bean	PPKPUPPP
Lbutter  energy	PPPPPPJV
Lbutter  shrimp	PLOPVPPP
Lcake  #01	PPPPPLTP
Lcake  black	KPVPOPPP
Lcarne , with rice	PKPPUPPP
Lcarrot  apple	PLNPVPPP
Lcarrots with or without	MPPPTPPP
Lcashew  stirfry	PMPPTPPP
Lchai with soy	PMSPPPPP
Lchapati  #02	PPPPOMTP
Lcheese  added	UPPPKPPP
Lcheese  caper	PVOPLPPP
Lcheese  filled	JPPPVPPP
Lcheese  flavored	KPPPUPPP
Lcheese  slice	PPPPWPJP
Lcheese , hard	PPKPUPPP
Lcheese , on wheat	PPKPUPPP
Lcheese and cucumber	PMPPSPPP
Lcheese on a sub	PPUPLPPP
Lcheese on toast	ONNPVPPP
Lcheeseburger  animal	NPUPNPPP
Lchicken  #05	NPPPNPTP
Lchicken  #unitpiece	PPPPOKUP
Lchicken  avocado	PJQPUPPP
Lchicken  baked	QUNPMPPP
Lchicken  breast	OOMPUPPP
Lchicken  clear	OPPPRPPP
Lchicken  egg	PSQPLPPP
Lchicken  enchilada	POMPTPPP
Lchicken  lemon	PPUPKPPP
Lchicken  milanesa	POLPUPPP
Lchicken  noodle	PPVPKPPP
Lchicken  orzo	PJPPWPPP
Lchicken  rice	PTPPLPPP
Lchicken  roti	PWPPJPPP
Lchicken  skinless	OPPULPPP
Lchicken  thigh	PPNPTPPP
Lchicken  tomato	PNMPUPPP
Lchicken  vegetable	PMQPRPPP
Lchicken and sweet	PVOPLPPP
Lchicken with cucumber	PMSPPPPP
Lchili  shrimp	PNMPUPPP
Lchilla  #02	PPPPPLTP
Lchips and gravy	PUPPKPPP
Lchocolate  almond	PMOPTPPP
Lchocolate  sea	POKPVPPP
Lchop  kofte	PPSPNPPP
Lchop , coated	OPMPTPPP
Lchurros with chocolate	PTMPOPPP
Lchutney in a	TPPPPLPP
Lcinnamon  sugar	POKPVPPP
Lclams with basil	POLPUPPP
Lclaw  black	PNVPLPPP
Lcoated , skinless	PPMNVPPP
Lcocoa  orange	PPLPTPPP
Lcoconut  curry	POLPUPPP
Lcoffee  bagel	PUPPLPPP
Lcoffee  drink	LPPPTPPP
Lcoffee  liqueur	PPMPSPPP
Lcoffee  milk	PUPPKPPP
Lcoffee with cream	OUMPPPPP
Lcoke and a	VPPPPJPP
Lcold  turkey	WKPPNPPP
Lcooky  dough	LOOPVPPP
Lcooky  sleigh	LPPPTPPP
Lcooky , vanilla	PPMPSPPP
Lcooky , with chocolate	PLMPWPPP
Lcorn  cup	PPPPTOMP
Lcorn  salsa	PPJPVPPP
Lcorn , cooked	PPNPSPPP
Lcorn on the cob	ONOPUPPP
Lcorona with lime	PSMPPPPP
Lcouch  potato	UNNPPPPP
Lcrackers , reducedfat	PPLPTPPP
Lcrackers and cheese	PSPPMPPP
Lcraving  fried	ULPPPPPP
Lcrazy  feta	PPKPUPPP
Lcream  cheese	PKOPVPPP
Lcream  tea	PUPPKPPP
Lcream and onion	PMJPYPPP
Lcream of wheat	OOMPUPPP
Lcreams and onion	PMPPSPPP
Lcrepe with nutella	PJVPPPPP
Lcrisps  chocolate	PUNPLPPP
Lcrumble  #exactg	PPPPPSMP
Lcrumble with custard	PTMPOPPP
Lcrumpet  dripping	TPPPMPPP
Lcrushed  peanut	PPLPTPPP
Lcucumber , with peel	LPRPSPPP
Lcup  vanilla	PPTPLPPP
Lcurry  #exactg	PPPPPUKP
Lcurry  beef	PNJPXPPP
Lcurry  vegetable	PPVPJPPP
Lcurry and fried	QSLPPPPP
Lcurry and rice	PUPPKPPP
Ldaikon  oroshi	OPMPUPPP
Ldal  #02	OPPPPULP
Ldal  bhaat	PTSPIPPP
Ldal  chicken	PWLPMPPP
Ldal and rice	PTPPLPPP
Ldaliya with vegetable	PMTPOPPP
Ldark  green	PMOPTPPP
Lday  #01	TPPPPLPP
Lday  #02	ZPPPPKKP
Lday  #03	TPPPPMOP
Ldazs  green	PLPPTPPP
Ldazs  vanilla	PPJPVPPP
Ldecaf , with nondairy	PNNPTPPP
Ldevils on horseback	MPPPTPPP
Ldidnt  touch	VPPPOLPP
Ldinner with cranberry	PNRPPPPP
Ldinner with stuffing	PLUPPPPP
Ldipped in olive	OTMPPPPP
Ldosa  #02	PPPPPKUP
Ldouble  no	JPWPOPPP
Ldouhua with peanut	PTPPLPPP
Ldrink  iced	OMWPNPPP
Ldrop  bacon	PLOPUPPP
Ldrumstick , skinon	PPLPUPPP
Ldurian  #02	PPPPPLTP
Leating  a	MPPPPSPP
Legg  #01	PPPPPLVP
Legg  bacon	PIQPUPPP
Legg  beef	PPSPMPPP
Legg  cheese	PJQPUPPP
Legg  cracked	UPOPLPPP
Legg  custard	PPKPUPPP
Legg  drop	OPPPUONP
Legg  fried	PLLPXPPP
Legg  gravy	PPIPWPPP
Legg  rice	PQTPKPPP
Legg  spinach	PLNPVPPP
Legg  yolk	NOKPXPPP
Leggplant , filled	MPOPSPPP
Leggs  #02	OPPPOLVP
Leggs  toast	PTPPLPPP
Leggs on a	KPPPOVPP
Leggs on toast	PJPPVPPP
Lenergy  #exactg	UPPPPLPP
Lenjoyed  #exactg	NPPPPSPP
Lenjoyed  a	JPPPPVPP
Less  a	UPPPPKPP
Lextra  #05	LOPPPPPU
Lextra  #w1	IPPPPOXP
Lextra  #w2	OMPPPUOP
Lextra  a	KOPPQRSP
Lextra  butter	NVOONPPP
Lextra  cheese	MWNOOPPP
Lextra  egg	MZMNOPPP
Lextra  fried	PWKPNPPP
Lextra  hot	ROJOUPPP
Lextra  pav	OUOPNPPP
Lextra  sambal	OTNPOPPP
Lfafda  jalebi	PTPPLPPP
Lfage  2%	OPLPVPPP
Lfage  nonfat	NPMPVPPP
Lfan with bamboo	PVJPPPPP
Lfat  added	LPPPUPPP
Lfat  trimmed	NPMPVPPP
Lfiber  #w1	OPPPUNOP
Lfigure  day	NOOPTPPP
Lfigure  figure	JWPPPPPP
Lfigure  layer	LOPPUPPP
Lfigure  topping	ISUPPPPP
Lfilled with rice	PJRPTPPP
Lfillets  #02	PPPPOLUP
Lfinish the broth	KPPUPPPP
Lfish  rice	PJPPVPPP
Lfish , papadum	PKUPPPPP
Lfish and chip	QMPPSPPP
Lfish in lemon	OPNPTPPP
Lflour , partially	NPPPSPPP
Lfluffy  #w2	OVPPPKPP
Lfor  #01	UPPPPKPP
Lfor  #w1	TPPPPQKP
Lfor  tea	XIPPPPPP
Lfrancomanca  no	MPPPSPPP
Lfresh , peeled	PPMPTPPP
Lfried  cauliflower	PMPPSPPP
Lfried  rice	PMNPUPPP
Lfrom  #02	KPPPPVOP
Lfrom  #exactg	OPPPPWJP
Lfrom  #w1	NPPPPUMP
Lfrom  a	TPPPPMOP
Lfrom  fresh	LPSPRPPP
Lfrom  jo	ULOPOPPP
Lfru  raspberry	PMNPUPPP
Lfry  #02	OPPPPKUP
Lfrys  energy	PPPPPPLT
Lfull  plate	LPPPOQUP
Lfull of bean	VMNOPPPP
Lgammon  egg	PVOPKPPP
Lgarden  fresh	ULPPPPPP
Lgarlic  rice	PLLPXPPP
Lgently  spiced	SMPPPPPP
Lget  #01	TPPPPONP
Lgive  a	UPPPPLPP
Lglace and rice	PTLPPPPP
Lglenfiddich  #03	NPPPUPNP
Lgnocchi with tomato	PULPOPPP
Lgo  chocolate	POWPKPPP
Lgood  egg	VMOOPPPP
Lgot  #02	KPPPPRSP
Lgousto  chicken	PPKPUPPP
Lgrabbed  a	MPPPPSPP
Lgrain  rice	PMOPTPPP
Lgrape  jelly	PNLPVPPP
Lgreen  papaya	PPLPTPPP
Lgreen  shelled	NRPPPPPP
Lgreens ) , no	LPPPTPPP
Lgrilled  pork	PPLPTPPP
Lgrits , madewith water	PPMPSPPP
Lguava with sour	OTNPOPPP
Lgum  watermelon	PMTPOPPP
Lguo  spicy	KPVPOPPP
Lhad  #01	KPPPPQQS
Lhad  #02	GPPPPRVR
Lhad  #03	IPPPPSTP
Lhad  #unitladle	PPPPPNRP
Lhad  #w0half	NPPPPNWN
Lhad  #w1	JPPPPPWP
Lhad  #w2	VNPPPLQP
Lhad  #w3	LOPPPQVP
Lhad  aunitbit	GPPPPYPP
Lhad  aunitcup	TPPPPJRP
Lhad  aunitpiece	OPPPPQQP
Lhad  coffee	LUPPPPPP
Lhad  doughnut	VKPPPPPP
Lhad  egg	MTPPPPPP
Lhad  fish	OQPPPPPP
Lhad  large	MPPPPPTP
Lhad  shrimp	NRPPPPPP
Lhaggis  neep	PTOPMPPP
Lhalf and half	PNNPTPPP
Lham  #exactg	PPPPPLTP
Lharissa  chicken	PPIPWPPP
Lhave  #w2	MPPPPPSP
Lhead  figure	NPPPRPPP
Lheirloom  tomato	PPMPTPPP
Lher  cupcake	MSPPPPPP
Lhes  a	RPPPPNPP
Lhoisin  duck	POMPTPPP
Lhome the bacon	WLONPPPP
Lhoney  milk	PPLPTPPP
Lhoney  roasted	PMNPUPPP
Lhoney  soy	PMNPTPPP
Lhoneycomb  yoajung	UOPPLPPP
Lhoroyoi  peach	PNTPNPPP
Lhot  chili	VMOPOPPP
Lhusband and wife	MOPPUOPP
Licing on the cake	VONPMPPP
Lim on a	TPPPPLPP
Linstead of rice	NPMUPPPP
Linto  figure	KPPPUPPP
Linto  hot	LPUPPPPP
Liss  scrambled	VLOPPPPP
Litss  apple	VNMPPPPP
Litss  pastry	TPLPPPPP
Ljacks  salt	POLPUPPP
Ljagariko  salad	PPXPHPPP
Ljam  cream	PSPPMPPP
Ljelly  energy	IPQPVPPP
Ljelly on a	OPPPULPP
Ljerrys  strawberry	PPKPUPPP
Ljuice , 100%	OPUPLPPP
Ljuice , not	IPSPSPPP
Ljumbo  oat	PPLPTPPP
Ljumps  over	LPPPTPPP
Ljust  #w1	IPPPPPWP
Ljust  a	LPPPPTPP
Lkadhi  rice	PXPPIPPP
Lkale  slaw	POMPUPPP
Lketchup  rice	PPLPTPPP
Lkielbasa  sauerkraut	PSPPMPPP
Lkimchi  broth	PPLPTPPP
Lkimchi  tofu	PMNPUPPP
Lkingsmill  #0/001	NOOPUPOP
Lkoala  march	MPPPTPPP
Lkon  lou	PPMPSPPP
Lkopi  lowsugar	OPJPWPPP
Lkueh  bangkit	MOOPUPPP
Lkueh  dry	PPTPLPPP
Lkueh  peanut	PNTPNPPP
Llacroix  key	PPUPKPPP
Llasagna  salad	PUPPKPPP
Llasagna with meat	OOMPTPPP
Llater  a	MPPPPTPP
Llatte  nonfat	NPUPNPPP
Llatte , small	MPPPPPTO
Llatte and a	VPPPPKPP
Llayover in brussel	SMOPPPPP
Lleft  #w0three	WPOPPNMN
Lleftover  chicken	MTPPOPPP
Lleftover  rice	QLVPNPPP
Lleg  piece	LPPPSPRP
Lleg  roasted	PPVPKPPP
Llemak  ayam	PVPPKPPP
Llemon  lime	PNLPVPPP
Llemongrass  beef	PPJPVPPP
Llemongrass  tofu	PPKPUPPP
Lless  lowsugar	PPKPVPPP
Llevel  #02	RPPPWOJP
Llike  #03	IPPPPRSS
Llike  #04	KPPPPPUP
Llike  #w3	KPPPPRTP
Llike  a	[PPPPDRP
Llike  pea	TNNPPPPP
Llime  rice	PPJPVPPP
Lllaollao  small	PPPPOOSP
Llobster with bread	PLOPUPPP
Llog  a	KPPPPUPP
Llorraine  slice	PPPPKPVP
Llowsugar , madewith water	PPMPSPPP
Llox  cream	PUNPMPPP
Llox  spread	JPPPVPPP
Lluwei  broccoli	POUPLPPP
Lmac and cheese	PLPPVPPP
Lmackerel  #w0half	PPLPPVOP
Lmackerel on toast	PUOPLPPP
Lmagnum  double	PNMPUPPP
Lmango  a	MPPPTPOP
Lmango  salad	PMMPUPPP
Lmango  salsa	PMNPUPPP
Lmaple and brown	PNNPTPPP
Lmarrickville  pork	UPLPNPPP
Lmasala  potato	PPLPUPPP
Lmata  rice	PLMPWPPP
Lmate  cheese	PPVPJPPP
Lmayam with orange	PULPPPPP
Lmaybe  #w3	LPPPPRSP
Lmaybe  #w4	MPOPPPUP
Lmayonnaise  jacket	PLPPTPPP
Lme  #02	KPPPPUPP
Lmeal  #02	UPPPPKPP
Lmeat  only	MPOPUPPP
Lmeatball  hot	OOMPUPPP
Lmeatball  marinara	PLPPUPPP
Lmeatballs  #02	PPPPPLTP
Lmeatloaf madewith beef	PPLPTPPP
Lmee  dry	POVPKPPP
Lmelt on rye	PPTPMPPP
Lmeringue  cream	PPTPLPPP
Lmian  soup	PPTPLPPP
Lmian with egg	PNRPPPPP
Lmilk  #exactml	PPPPOKWO
Lmilk  hot	NPUPMPPP
Lmilk  sugar	PSQPLPPP
Lmilk ( 1%	OONPTPPP
Lmilk ( 2%	OPNPTPPP
Lmilk , reducedfat	PPVPKPPP
Lmilk , whole	MPQPTPOP
Lmince and potato	PVPPJPPP
Lminced  pork	PPMPTPPP
Lmint  chocolate	PPMPSPPP
Lmint  lime	PTRPJPPP
Lmint  mayonnaise	PPJPVPPP
Lminus the crust	KPPUPPPP
Lmiso  glazed	PNNPUPPP
Lmix of peanut	PPTPMPPP
Lmom  is	LPPPTPPP
Lmoong  bean	PPHPXPPP
Lmorning  tea	VKPPPPPP
Lmushroom  #exactg	PPPPPRKT
Lmushroom  spinach	PNPPSPPP
Lmushrooms  toast	PSSPJPPP
Lmustard  green	POKPWPPP
Lmy  bowl	SOPPPNPP
Lmy  bread	ULOPPPPP
Lmy  breakfast	UKPPPPPP
Lmy  mom	LPPPTPPP
Lmy  tea	HXPPPPPP
Lneeps  potato	PTPPLPPP
Lno  #01	RPPOWLLP
Lno  #02	RPPOVKMP
Lno  added	KPORSPPP
Lno  bread	KPPUPPPP
Lno  bun	KPOTRPPP
Lno  butter	LOOTRPPP
Lno  drink	UPPLOPPP
Lno  fat	OPPTNPPP
Lno  potato	WOPJPPPP
Lno  shell	KPPUPPPP
Lno  topping	KPPUPPPP
Lno . #01	QPPPTLOP
Lno _ \u5976	NPPSOPPP
Lno _ \u8981	TPOMPPPP
Lno _ \u9999	MPOSPPPP
Lnonfat ( nonfat	PPLPUPPP
Lnonfat ) milk	PMPPSPPP
Lnoodle  salad	PLNPWPPP
Lnoodle  soup	NPIPYPPP
Lnoodle  stirfry	OLNPVPPP
Lnoodles  #exactg	OPPPPVKP
Lnoodles  broth	PPVPJPPP
Lnoodles  dry	LNUPRPPP
Lnoodles with egg	PUKPPPPP
Lnoodles with frozen	PUMPOPPP
Lnoodles with milk	PKUPPPPP
Lnot so fried	PLPPUPPP
Lo  unsweetened	OPLPVPPP
Loat  milk	OHLO\`OOO
Loatmeal  pot	PPPPTMOP
Loatmeal with hot	PLUPOPPP
Loats  #exactg	UPPPPPLO
Loats  #unitcup	PPPPPLUP
Loats  milk	P[PPEPPP
Loats  simmered	RPPPNPPP
Loats  soaked	VPLPNPPP
Loats and honey	PKPPUPPP
Loats with water	PNTPOPPP
Loaxaca  cheese	PPJPVPPP
Loff  a	UPPPPKPP
Loff  energy	UPPPPPPK
Lold  rice	PPKPUPPP
Lomelette  #unitslice	PPPPPSMP
Lomelette  ham	PUMPNPPP
Lomelette , with cheese	PMOPTPPP
Lomelette with cheese	PTPPLPPP
Lomelette with ham	PULPPPPP
Lomelette with spinach	PTLPOPPP
Lone  energy	PPPPVPJP
Lonion  cream	PLPPUPPP
Lonion in french	PNOPSPPP
Lonly  #w0half	MPNPPRSP
Lonly  a	LPPPPTPP
Lopened  aunitcan	SPPPPMPP
Lorange  peel	MPOPTPPP
Lorange  sugar	PLMPWPPP
Lother  #w0half	UPPPRPJO
Lover  a	IPPPPWPP
Lover  milk	MOUOPPPP
Lover  rice	LSSNQPPP
Lp  #unitcup	UPPPPLPP
Lparmesan  dressing	PPTPLPPP
Lpast  #w2	TPPPPPLP
Lpasta in a	VPPPOLPP
Lpasta with cherry	PUKPPPPP
Lpasta with rao	PTNPNPPP
Lpaste  lavosh	OTOPNPPP
Lpastrami on rye	OMNPWPPP
Lpeach  sparkling	PLOPUPPP
Lpeachs and cream	PTPPLPPP
Lpeachs in juice	POUPLPPP
Lpeanut  butter	PMMPWPPP
Lpeanut  sugar	PPLPTPPP
Lpepper with rice	PKVPOPPP
Lpeppers  #02	PPPPPSMP
Lperfectly  ripe	TMOPPPPP
Lpesto  #exactg	PPPPPPKU
Lpickled  carrot	PPNPRPPP
Lpie , pastry	PNNPTPPP
Lpie with carrot	PSMPPPPP
Lpigs in blanket	MOMPWPPP
Lpilgrims  nduja	POMPTPPP
Lpiping  hot	VNOPNPPP
Lpizza  chicken	POUPLPPP
Lpizza with extra	KPOPVPPP
Lpizza with garlic	PVKPOPPP
Lpoh  egg	PNLPVPPP
Lpok  dry	PPWPIPPP
Lpopcorn and a	RPPPPNPP
Lpork  cutlet	OPJPYPPP
Lpork  noodle	POTPMPPP
Lpork  sauce	PPKPUPPP
Lpot with sesame	PULPPPPP
Lpotato  chip	PLOPUPPP
Lpotato  gravy	PPKPUPPP
Lpotato , fresh	OPKPVPPP
Lpotato and cheese	PMPPSPPP
Lpotato with tuna	PXLPNPPP
Lpotpy with a	UPPPPKPP
Lpre  cooked	OPMPSPPP
Lprepared  a	LPPPPTPP
Lpretzels , cinnamon	PNNPTPPP
Lpretzels , salted	PPLPTPPP
Lprotein  #exactg	UPPPVKKO
Lprotein  chicken	OPVPKPPP
Lprovolone  mike	OPTPMPPP
Lpudding  set	SPPPMPPP
Lpuffed  rice	PPKPUPPP
Lpumpkin  feta	PLQPSPPP
Lpupusas with curtido	MUOPPPPP
Lquartersugar  iced	OPTQMPPP
Lquesadilla , cut	VPKPOPPP
Lquinoa  cooked	MPUPOPPP
Lr - #01	OPPPWKOP
Lramen with ajitama	PLTPPPPP
Lramyeon with egg	PTMPPPPP
Lratatouille of zucchini	PPTPLPPP
Lraw  weight	VPPPKPPP
Lready  made	MPPPSPPP
Lready  salted	OPLPUPPP
Lready  to	KPPPUPPP
Lreeses  big	OPPPVOKP
Lrice  #02	OPPPPWJP
Lrice  #05	NPPPNPUP
Lrice  #exactg	SPPPPMMS
Lrice  #unitbowl	PPPPPJZM
Lrice  #w0half	NOUPPLUM
Lrice  brown	NKWPPPPP
Lrice  chicken	PRUPIPPP
Lrice  drumstick	PMVPMPPP
Lrice  egg	PSOPNPPP
Lrice  energy	PPPPPPNS
Lrice  lunch	VNNPNPPP
Lrice  milk	PKMPYPPP
Lrice  noodle	POHPZPPP
Lrice  omelette	PVPPJPPP
Lrice  papad	PTPPLPPP
Lrice  salad	PKPPVPPP
Lrice  sausage	PNLPVPPP
Lrice  skinless	LOOXNPPP
Lrice  small	PPOPOMWO
Lrice  soup	PLTPPPPP
Lrice  wine	POLPUPPP
Lrice , cooked	PPTPLPPP
Lrice , long	MPMPVPPP
Lrice , short	MPOPTPPP
Lrice and pea	PNNPVPPP
Lrice with chicken	PNTPNPPP
Lrice with egg	PPSPNPPP
Lrice with fried	PTNPOPPP
Lrice with ginger	PVKPOPPP
Lrice with raisin	PLOPUPPP
Lrice with white	PMVPNPPP
Lroll  cabbage	PJOPWPPP
Lroll  up	JPPPVPPP
Lroll with barbecue	PLTPPPPP
Lroom  temperature	MPPPSPPP
Lroot  beer	PMMPVPPP
Lrum and diet	PLPPUPPP
Lrum and raisin	PMMPVPPP
Lsalad  #01	SPPPPTJP
Lsalad , madewith light	PPKPVPPP
Lsalad , no	MPPPSPPP
Lsalad madewith mayonnaise	PPSPMPPP
Lsalad with a	VPPPPJPP
Lsalad with cheese	PPKPUPPP
Lsalad with chicken	POUPKPPP
Lsalad with crab	PPKPUPPP
Lsalad with vinaigrette	PWLPNPPP
Lsalmon  cucumber	PJQPUPPP
Lsalmon  potato	PSOPMPPP
Lsalmon and vegetable	PVPPJPPP
Lsalsa  rioja	PLMPWPPP
Lsalt  pork	PPMPSPPP
Lsalted  yolk	OPNPSPPP
Lsandwich  grilled	PKVPPPPP
Lsandwich  meal	KPPPUPPP
Lsandwich  steak	PPLPUPPP
Lsandwich , cheddar	PNNPTPPP
Lsandwich on biscuit	NONPUPPP
Lsardines on toast	PKPPUPPP
Lsauce  #unitslice	PPPPPSKS
Lsausage  gravy	PMPPSPPP
Lsausages  #02	PPPPOLVP
Lseafood  boil	LPPPTPPP
Lset  a	OPPPWLPP
Lset  meal	KPPPUPPP
Lset  rice	PNUPNPPP
Lset with rice	PLTPPPPP
Lshandy , #w0half	UPPPPMOP
Lshaobing with egg	PUNPMPPP
Lside  up	LPPPTPPP
Lsince  sliced	UNNPOPPP
Lsingle  scoop	IPPPPQVP
Lsixinch with cheese	PLUPOPPP
Lsize of a	TPPPPLPP
Lsized  piece	MPPPPSPP
Lskinless , pre	NPOPSPPP
Lsliced  bread	VOPPLPPP
Lsmall  bowl	NOOPNSRR
Lsmall  plate	NPPPNOQU
Lsmoothy , with whole	OPNPUOPP
Lsnack  #01	VPPPPJPP
Lsnack  #02	UPPPPLOP
Lsoda  water	PNMPUPPP
Lsoft  egg	PPNPSPPP
Lsome  grape	MSPPPPPP
Lsorry  #02	LPPPPPTP
Lsotteok  skewer	TPPPLPPP
Lsour  grape	WJOPPPPP
Lsour  pork	NPKPVPPP
Lspice  level	OPLPVPOP
Lspicy  tuna	PPNPRPPP
Lsponge  jelly	PPSPMPPP
Lspritzer of white	POTPLPPP
Lsquash  diluted	UPOPLPPP
Lstall  #04	VPPPPPKP
Lstirfry  vegetable	PNKPWPPP
Lstole  #02	KPPPPUPP
Lstole  #03	LPPPPTPP
Lstrawberry  lemon	PMMPWPPP
Lstrawberry  shortcake	PPNPSPPP
Lstuffing , baked	PPKPVPPP
Lsuan with youtiao	PSNPPPPP
Lsub  sixinch	PPOPLOUP
Lsubstitute , scrambled	OPLPUPPP
Lsubway  sixinch	PPPPUOMP
Lsuch  a	WPPPPIPP
Lsuey , no	LPPPTPPP
Lsugarfree  hot	OPVPLPPP
Lsunny  side	MPPPTOPP
Lsuper  bowl	UOPPNNPP
Lsushi  salmon	PNNPSPPP
Lsushi , topped	KPPPUPPP
Lsweet  pepper	PPMPSPPP
Lsweet  sour	OPMPTPPP
Lsweet and salt	PPMPSPPP
Lsweet and salty	ONLPXPPP
Lsweetened with light	ONMPVPPP
Lswiss on a	MPPPSPPP
Lsyrup  soaked	TLPPPPPP
Lt  #02	PPPPULPP
Ltable  #03	UPPPPLPP
Ltaco  skillet	NONPUPPP
Ltaco , beef	PPMPTPPP
Ltacos  #02	PPPPNMUP
Ltacos  no	MPPPTPPP
Ltacos with consomme	NUNPPPPP
Ltake  #03	NPPPVPLP
Ltaro  icecream	PPKPUPPP
Ltea  #02	QPPPSPLP
Ltea  #04	MPUPOOPP
Ltea  brewed	TPLPPPPP
Ltea  m	TPNPNPPP
Ltea  nonfat	MPUPNPPP
Ltea with milk	NUMPQPPP
Lteddys  pack	PPPPMPTP
Ltelur  #w0half	PPPPUMNP
Ltexas  barbecue	OPLPUPPP
Lthalipeeth with white	PRNPOPPP
Lthat  #w1	VPPPPNLP
Lthick  white	PPKPUPPP
Lthin  sliced	OPMPTPPP
Lthose  #w2	UPPPPNMP
Ltoasted  white	PPLPTPPP
Ltoasted with butter	PUKPPPPP
Ltofu , dried	PPLPUPPP
Ltofu _ \u82b1	MOPPUPPP
Ltogether  a	LPPPPTPP
Ltokyo  lobster	PLNPVPPP
Ltomato  basil	PQLPSPPP
Ltomato  mayonnaise	PPVPJPPP
Ltomato and egg	PMPPTPPP
Ltomatos  focaccia	PUOPLPPP
Ltomatos , cooked	PPJPVPPP
Ltook  #w1	KPPPPPUP
Ltopped with mango	PTLPPPPP
Ltuna  rice	PSSPJPPP
Ltuna in springwater	OONPTPPP
Lufit  #exactg	OPPPUPMP
Luh  a	KPPPPUPP
Lumaibo  corn	PMVPMPPP
Luni  president	MPPPSPPP
Lunwrapped  a	MPPPPSPP
Lupma with pea	PLTPPPPP
Lvada  #02	NPPPPMVP
Lvegetable  rice	PLOPTPPP
Lvegetables ( carrot	POKPUPPP
Lvegetables , gravy	PMOPUPPP
Lvegetables , soy	PMPPSPPP
Lvermicelli  rice	PPKPUPPP
Lvermicelli  salad	PMPPSPPP
Lwaffle  peanut	PWMPLPPP
Lwalkers  salt	PPVPJPPP
Lwasabi  pea	PIPPWPPP
Lwass  #02	KPPPPRSP
Lwass  #exactg	KPPPPRSO
Lwass  aunitbit	TPPPPLPP
Lwass  aunitpiece	VPPPPJPP
Lwass  chicken	LTRPOPPP
Lwass  toast	UKPPPPPP
Lwater  chestnut	OPKPVPPP
Lwater  cracker	PLPPTPPP
Lwater  only	TPPPMPPP
Lwe  #w0shared	OPPPPUPM
Lweek  #02	TPPPPLPP
Lwell  #w0half	MPPPPPTP
Lwheat , with cheese	PONPTPPP
Lwheat with all	LPUPOPPP
Lwhopper  jr	MNOPWPPP
Lwings and chip	PVPPJPPP
Lwings with blue	PTLPPPPP
Lworth  a	SPPPPMPP
Lyakult  #05	KOPPXPNP
Lyogurt  #02	PPPPPULP
Lyogurt  #exactg	PPPPPLUO
Lyogurt  #unittablespoon	PPPPPLTP
Lyogurt  banana	PWLPNPPP
Lyogurt  covered	LPOPVPPP
Lyogurt  granola	PSRPKPPP
Lyogurt  mango	PKWPNPPP
Lyogurt , chocolate	POMPTPPP
Lyogurt with granola	PSMPPPPP
Lytf  dry	PPUPKPPP
Lzosui with egg	PLUPPPPP
L\u4e4c\u9f99\u5976\u8336  #w2	PPTPONOP
L\u5510\u626c\u3052\u5b9a\u98df  #w0half	PPTPPLPP
L\u6392\u9aa8\u4fbf\u5f53  rice	PKVPOPPP
L\u8981  rice	NNPUPPPP
L\u9178\u5976\u7897  greek	POUPLPPP
L\u98df\u5497  item	KPPPPUPP
L\u9ec4\u7116\u9e21\u7c73\u996d  rice	PMUPOPPP
M#0.02  star	WPPPOKPP
M#0/001/2  day	TNPPPNPP
M#0/003/4  full	OSTPOMNP
M#01  apple	MPPPPVNP
M#01  at	UPPPPLOP
M#01  banana	MPPPPSPP
M#01  boiled	PPPPPTMP
M#01  cob	PPPPPKUP
M#01  donne	LPPPPLXP
M#01  go	OPPPPULP
M#01  olive	PPPPPLTP
M#01  pita	PPPPPTLP
M#01  roll	OPPPPGXS
M#01  roti	PPPPPUKP
M#01  samosa	PPPPPTLP
M#01 ( #exactoz	MOPPPUOP
M#01 / #02	LOPPPUPP
M#01 : #01	UPPPPMNP
M#01 : figure	VPPPPOLP
M#01size ^ ^	OPPPPOSP
M#02  apricot	PPPPPTLP
M#02  banana	TPPPPKQP
M#02  biscuit	PPPPPLTP
M#02  boiled	NPPPPTNP
M#02  carrot	OPPPPVLP
M#02  chapati	OPPPOXJP
M#02  cheese	OWPPPJPP
M#02  chutney	PPPPPLTP
M#02  crab	PPPPPUKP
M#02  d	QPPPTLPP
M#02  egg	KXOPOSMP
M#02  euro	XPPPPKMP
M#02  feb	UPPPPKPP
M#02  for	XPPPOLMP
M#02  fried	PPPPPVKP
M#02  good	JPPPPVPP
M#02  h	UPPPPKPP
M#02  hrs	YPPPPJMP
M#02  ingredient	PXPPPHPP
M#02  kueh	OPPPPVLP
M#02  nos	OPPPPMTP
M#02  nut	SPPPTKOP
M#02  orange	PPPPPLUP
M#02  p	TPPPPLPP
M#02  pav	PPPPPVJP
M#02  pine	PUPPPKPP
M#02  point	VPPPPJPP
M#02  puri	PPPPPTLP
M#02  rasher	PPPPPJWP
M#02  roll	PPPPPJVP
M#02  roti	OPPPOYIP
M#02  rotli	PPPPOVLP
M#02  salmon	OOPPOUNP
M#02  sausage	NPPPPWLP
M#02  seed	PPPPPLTP
M#02  set	RPPPPLPS
M#02  shrimp	OPPPPROP
M#02  spicy	PPPPVRHP
M#02  star	UPPPPOLP
M#02  stop	UPPPPNNP
M#02  sugar	PPPPPSNP
M#02  teh	PPPPPMSP
M#02  tuna	LPPPPUPP
M#02  walnut	OPPPPUMP
M#02  white	KPPPPVOP
M#02 : #04	TOPPPMPP
M#02 ^ ^	QOOPPLSS
M#02 of his	LPPPPUPP
M#02 of them	MPPPPPSP
M#02size ^ ^	PPOPONUP
M#03  dpo	VPPPOMNP
M#03  fry	MPPPPSPP
M#03  gum	PWPPPIPP
M#03  gyoza	LPPPPVOP
M#03  hrs	VPPPPOKP
M#03  ish	UPPPOMOP
M#03  kuai	UPPPPNNP
M#03  nigiri	KPPPPVOP
M#03  olive	NPPPPSPP
M#03  popcorn	TPPPPLPP
M#03  shrimp	KPPPPWNP
M#03  soaked	MPPPPTOP
M#03  wing	PPPPPLTP
M#03 : #04	WPPPOMNP
M#03 of his	LOPPPTPP
M#04  almond	NOPPPUPP
M#04  bean	NVPPPLPP
M#04  buck	VOOPOONP
M#04  cha	KTPPSOOP
M#04  crayfish	MOPPPTPP
M#04  degree	UNPPPMPP
M#04  grain	LVPPQNPP
M#04  h	VOPPPLPP
M#04  length	UNPPPLPP
M#04  nt	TNPPPOPP
M#04  sugar	MPUPOOPP
M#04  tea	MWPPPLPP
M#04  wholemeal	NPOPUOOP
M#04 : #0000	TPPPPOOP
M#04 : #04	UOPPOOOP
M#05  degree	IUUPNOOP
M#05  ish	IOPPPPSV
M#05  kcl	JPPPPPST
M#05  p	SOPPPPPP
M#05  rice	NPPPNPTP
M#05  sec	TOOPOOPP
M#05  won	UPOPNPOO
M#exactg  cheddar	PPPPPUKP
M#exactg  chicken	PPPPPWJP
M#exactg  cooked	LPPPPKWR
M#exactg  down	VPPPPLNP
M#exactg  dry	MPPPPJZP
M#exactg  each	OPPPPJZN
M#exactg  hummus	OPPPPTMP
M#exactg  kimchi	PPPPPUKP
M#exactg  oat	PPPPPWJP
M#exactg  onion	PPPPPORP
M#exactg  paneer	OPPPPUMP
M#exactg  port	UPPPPKPP
M#exactg  protein	\\PPPUIGP
M#exactg  rice	PPPPPXIP
M#exactg  serving	MPPPPTPP
M#exactg  sugar	ZPPPQHMP
M#exactg  total	OPPPPMOU
M#exactg ^ ^	NOOPOKSV
M#exactkg  thi	TPPPPLPP
M#exactkg  watermelon	NPPPPRPP
M#exactml  milk	PPPPPVKP
M#exactml  semiskimmed	PPPPOTMP
M#exactml ^ ^	MPOPQOTQ
M#exactoz ^ ^	OPPPOOVM
M#unitbite ^ ^	WPPPPNLO
M#unitbottle ^ ^	OPPPPPTN
M#unitbowl  rice	PPPPPZGP
M#unitbowl ^ ^	PPPPPOJX
M#unitcan ^ ^	OPPPPPUL
M#unitcup  rice	POPPPWJP
M#unitcup  sea	PXPPPHPP
M#unitcup ^ ^	ROOPPMUN
M#unitfinger  combo	POPPTPMP
M#unititem  yogurt	PPPPPLTP
M#unititem ^ ^	LPPPPPWN
M#unititem _ \u4eba	VPPPPPJP
M#unitladle of it	PPPPPNRP
M#unitpiece  salmon	OOPPPUMP
M#unitpiece ^ ^	RPOPPNMU
M#unitpot ^ ^	SPPPPOLR
M#unitscoop ^ ^	PPPPPPTM
M#unitshot  extra	PPSPPPMP
M#unitside ^ ^	NPOPPVMO
M#unitslice  baguette	PPPPPSMP
M#unitslice  rice	PPPPPJVP
M#w0half  avocado	NONPO[MO
M#w0half  banana	NPNPPZLO
M#w0half  chicken	OPPPPRPP
M#w0half  coffee	VPPPPLOP
M#w0half  cucumber	PPOPPMUP
M#w0half  egg	MPMPPXOP
M#w0half  hour	VOPPPJPP
M#w0half  lager	TPPPPMOP
M#w0half  lemonade	VPNPPLPP
M#w0half  masak	PPPPUMNP
M#w0half  milk	VPNPPMOP
M#w0half  moon	OSPPTLOO
M#w0half  noodle	VPOPPLOP
M#w0half  now	NPPPPNVO
M#w0half  price	VPOPPPKP
M#w0half  rice	LQZPOQJO
M#w0half  strength	OVSPPJNP
M#w0half  time	UPPPPMNP
M#w0half  were	UPOPOONP
M#w0half  youtiao	NPPPPTOP
M#w0half and a	PPPPPNUO
M#w0shared ^ ^	OPOPOPKW
M#w0split  bill	ONPPPTPO
M#w1  at	MPPPPPTP
M#w1  banana	MPPPPTPP
M#w1  energy	LPPPTMSP
M#w1  i	QPPPPOPP
M#w1  steamed	NPPPPTNP
M#w1 of the little	UPPPONNP
M#w2  cheese	PXPPPIPP
M#w2  colour	OVPPPJPP
M#w2  egg	MUMPNUOP
M#w2  energy	NMPPPMPY
M#w2  fresh	OWPPPJPP
M#w2  god	PTPPPLPP
M#w2  milk	PXPPOJPP
M#w2  more	OPPPOMVO
M#w2  pea	ZOPPPGPP
M#w2  pillowy	NNPPPUPP
M#w2 , no	TPPPPNMP
M#w2 ^ ^	ROOPNMUQ
M#w2 _ \u5206	PPWPNNNP
M#w2 of them	MPPPPOUP
M#w3  #w4	XOPPNLOP
M#w3  cherry	PPPPNSPP
M#w3  past	UOPPONOP
M#w3  saltine	MPPPPVOP
M#w3  vegetable	PSPPRLOP
M#w3  wholemeal	MOPPPUOP
M#w4  almond	PMPPPTPP
M#w4  tortilla	NOOPPUPP
M196  double	PKNSSPPP
M2%  #exactg	PPLPTPPP
M2%  milk	PRSPLPPP
M5  star	VKOPPPPP
M50%  juice	PPMPSPPP
Ma  after	LPPPPPTP
Ma  alien	KPPPUPPP
Ma  babybel	LPPPPUPP
Ma  banana	MPPPPTPP
Ma  boiled	MPPPNVPP
Ma  breakfast	MPPPPSPP
Ma  burrito	UPPPPKPP
Ma  cafe	KPPPOWPP
Ma  cake	TPPPPLPP
Ma  candy	UPPPPLPP
Ma  cappuccino	KPPPPUPP
Ma  chicken	TPPPPMPP
Ma  chocolate	VPPPPKPP
Ma  clementine	IPPPPWPP
Ma  creme	KPPPPUPP
Ma  crisp	LPPPPTPP
Ma  crunchy	LPPPPTPP
Ma  decadent	KPPPPVPP
Ma  deep	JPPPPVPP
Ma  digestive	LPPPPUOP
Ma  egg	KPPPNWPP
Ma  episode	UPPPPKPP
Ma  everything	KPPPVOPP
Ma  fluffy	JPPPPVPP
Ma  go	MPPPTPOP
Ma  grain	VPPPPJPP
Ma  hot	TPPPPMPP
Ma  jam	VPPPPJPP
Ma  kaiser	NPPPMUPP
Ma  kitkat	LPPPPTPP
Ma  light	WPPPPJPP
Ma  lot	SPPPPJSP
Ma  mandarin	MPPPOSPP
Ma  margarita	LPPPPUPP
Ma  medjool	LPPPPTPP
Ma  mini	LPPPPVNP
Ma  nana	MPPPPTPP
Ma  nature	JPPPPVPP
Ma  normal	LPPPPPTP
Ma  omelette	KPPPPUPP
Ma  orange	JPPPPWOP
Ma  palm	KPPPPUPP
Ma  panini	VPPPPKPP
Ma  pita	KPPPPUPP
Ma  podcast	VPPPPKPP
Ma  quick	UPPPPLPP
Ma  raspberry	VPPPPKPP
Ma  real	VPPPPJPP
Ma  samosa	LPPPPTPP
Ma  sandwich	MPPPPSPP
Ma  second	JPPPPRTP
Ma  single	HPPPPYPP
Ma  sliced	KPPPPUPP
Ma  smallish	KPPPPOWP
Ma  snack	VPPPPJPP
Ma  steaming	KPPPPVPP
Ma  stroopwafel	KPPPPUPP
Ma  ting	LPPPPUPP
Ma  toasty	MPPPPSPP
Ma  tortilla	LPPPSRPP
Ma  towering	KPPPPVPP
Ma  trifle	[PPPPEPP
Ma  walk	UPPPPKPP
Ma  warm	JPPPPWPP
Ma  wholemeal	TPPPOMPP
Ma  wine	UPPPPLPP
Ma  yogurt	IPPPPXPP
Mabacus  seed	LSPPRPPP
Madded  butter	KNOPWPPP
Madded  fat	IPOUSPPP
Mair  fryer	MTPPOPPP
Mair  suam	LUPPOPPP
Majitama ^ ^	PLUPPPPP
Mall  butter	JRTPPPPP
Mall the trimming	LPVPNPPP
Maloe  vera	PULPPPPP
Mambra ^ ^	OPTPMPPP
Mamericano ^ ^	NVNPOPPP
Mamul  butter	MTPPPPPP
Manchovy ^ ^	NOOTPPPP
Mangel  food	JVPPPPPP
Manimal  style	MQTPNPPP
Mapple of my	UMOPPPPP
Mapricot  jam	PWLPNPPP
Marugula  salad	OULPPPPP
Masize  #w1	SPPPPJTP
Masize  bowl	PPPPPKVP
Masize  treat	TPPPPMPP
Mat  room	JPVPPPPP
Maunitbit of a	TPPPPMPP
Maunitcan of worm	SPPPPMPP
Maunitpiece of cake	YPPPPHPP
Maunitpinch of salt	VPPPPKPP
Maunitside of broccoli	UPPPPKPP
Maunitside of kimchi	KPPPPUPP
Maunitslice of heaven	VPPPPJPP
Maunitspoon ^ ^	WOPPPLOP
Maunitstick ^ ^	UPPPPONN
Mavocado  rice	PJRPUPPP
Mavocado  salad	PIPPWPPP
Mavocado  toast	OUOPMPPP
Mavocado ^ ^	OQRPNPPP
Mayam  percik	PVMPMPPP
Mayam ^ ^	PNNPUPPP
Mb  #02	WOOPLPPP
Mbaby  carrot	PTLPPPPP
Mbacon  #exactg	PSNPOPPP
Mbacon  egg	VJQPPPPP
Mbacon  roll	TKPPQPPP
Mbag ^ ^	RPOPMOSO
Mbagged  salad	LWOPOPPP
Mbaked  #04	TLPPPPPP
Mbaked  egg	JSOPSPPP
Mbaked  sweet	MVOPOPPP
Mbakery ^ ^	UPLPPPPP
Mbamboo ^ ^	OPVPLPPP
Mbanana  after	JWOPPPPP
Mbanana  honey	PTNPOPPP
Mbanana  kinako	PUMPNPPP
Mbanana  leaf	WMMPPPPP
Mbanana  toast	PLOPVPPP
Mbanana ^ ^	QTMOOPPP
Mbanana and #02	PMSPPPPP
Mbanana and cinnamon	OTMPPPPP
Mbangkit ^ ^	MOOPUPPP
Mbar ^ ^	QPOPVPKP
Mbara with chana	PMTPOPPP
Mbarista ^ ^	LPTPPPPP
Mbase  freekeh	TPNPOPPP
Mbasil  cooked	UKPPPPPP
Mbatata  vada	PMSPPPPP
Mbatch  cooked	UOOPMPPP
Mbath ^ ^	UONPOPPP
Mbatter ^ ^	TNNPPPPP
Mbattered ^ ^	OPVPKPPP
Mbean  #exactg	PUPPKPPP
Mbean  counter	UKPPPPPP
Mbean , cheese	PPMPSPPP
Mbed ^ ^	VPPPOPMP
Mbeef  noodle	RMQPQPPP
Mbeef  pepper	POLPTPPP
Mbeef  vermicelli	PVMPMPPP
Mbeef  \u867e\u6ed1	PPUPKPPP
Mbeef , with bean	PPMPSPPP
Mbeef ^ ^	TOKPRPPP
Mbeef or pork	POKPVPPP
Mbeef with my	VJPPPPPP
Mbeefy  figure	LTPPPPPP
Mbfast  egg	TMPPPPPP
Mbhaat ^ ^	PSRPLPPP
Mbig  apple	XPOPPKOP
Mbig  bowl	KOOPNTTR
Mbig  cheese	WPPPPJOP
Mbig  cup	OPPPUOMP
Mbig  fish	UNPPPMPP
Mbig  plate	KPPPPPUP
Mbiscuit  brew	POLPUPPP
Mbiscuit ^ ^	UNKOSPPP
Mbit of salad	MPPPNUPP
Mblack  sesame	OMVPNPPP
Mblanched ^ ^	OPVPLPPP
Mblanket ^ ^	OONPTPPP
Mblood  orange	PLSPQPPP
Mblueberry  #exactg	PMVPMPPP
Mblueberry ^ ^	POTPMPPP
Mboiled  #exactg	NOVPMPPP
Mboiled ^ ^	NNUPOPPP
Mboiled a \u83dc	OUMPOPPP
Mbone in chicken	LTPPPPPP
Mboston  cream	PMWPLPPP
Mbowl _ \u4ed4\u7fc5	PUPPPKPP
Mbread  boat	LMWPPPPP
Mbread  roll	OYNPIPPP
Mbread  stuffing	PMOPUPPP
Mbread and a	PKUPPPPP
Mbreakfast  muffin	HVPPQPPP
Mbreast  meat	NPUPMPPP
Mbrewed  from	TPOPMPPP
Mbrick  lane	TOOPOPPP
Mbrickfield ^ ^	UPOPLPPP
Mbrine ^ ^	NONPUPPP
Mbrioch  roll	PNOPRPPP
Mbrioch ^ ^	OMPPSPPP
Mbroccoli  stirfry	PKPPUPPP
Mbroken  into	KOVPPPPP
Mbrowny  point	WKOPOPPP
Mbrowny  was	MSPPPPPP
Mbrussel , a	SMOPPPPP
Mbuckwheat  noodle	NNVPNPPP
Mbulgogi ^ ^	POVPKPPP
Mbun ^ ^	OKTPRPPP
Mbun in the oven	VLOPPPPP
Mbutter and a	PTNPNPPP
Mbutter and milk	PLUPOPPP
Mbutter or margarine	PLOPUPPP
Mbuttered  popcorn	OKVPOPPP
Mbuttered  toast	MVNPNPPP
Mbuttered ^ ^	MZKPNPPP
Mbuttermilk ^ ^	NUQPMPPP
Mbutternut  squash	PKTPRPPP
Mby  melissa	MPPPSPPP
Mcab ^ ^	WMMPOPPP
Mcabbage  #02	PNOPSPPP
Mcabbage  no	PUNPLPPP
Mcacao ^ ^	PPUPLPPP
Mcafe  creme	KUPPPPPP
Mcake ^ ^	TNMORPPP
Mcalcium  sulfate	OOMPUPPP
Mcan ^ ^	RPPPKPTP
Mcaramel  custard	NWMPOPPP
Mcarman  muesli	OVNPMPPP
Mcarrot and stick	XIPPPPPP
Mcarrot or green	POKPUPPP
Mcauliflower  cheese	PQOPQPPP
Mcauliflower  ear	WLMPPPPP
Mcereal  bar	OVOPLPPP
Mcereal  bowl	VJPPPPPP
Mcha  chaan	VOMPNPPP
Mcha  lua	NWMPNPPP
Mchaa ^ ^	PTMPNPPP
Mchai  poh	PQTPLPPP
Mchapati and raita	PKUPPPPP
Mcharred  chicken	PMRPRPPP
Mcharsiu ^ ^	POTPNPPP
Mchawal ^ ^	NTOPOPPP
Mcheddar  cheese	PMNPUPPP
Mcheese  #unitslice	PTPPLPPP
Mcheese  sauce	PKPPVPPP
Mcheese  slice	OUOPNPPP
Mcheese  stick	PUMPMPPP
Mcheese  wrap	POPPQPPP
Mcheese , tomato	PNMPUPPP
Mcheese and a	PWKPNPPP
Mcheese and bacon	PKUPPPPP
Mcheese and meat	PNOPSPPP
Mcheesy  romcom	WIPPPPPP
Mchef  kiss	TOOPNPPP
Mcherry  #exactg	PJTPRPPP
Mcherry on top	WKOPPPPP
Mcheshire  cheese	SMPPPPPP
Mchicken  caesar	OOOPTPPP
Mchicken  corn	POTPMPPP
Mchicken  curry	PULPPPPP
Mchicken  noodle	PKSPRPPP
Mchicken  pepper	PLTPPPPP
Mchicken  pox	UKPPPPPP
Mchicken  rice	TKTPNPPP
Mchicken  roti	PXMPKPPP
Mchicken  shop	TPLPPPPP
Mchicken , and vegetable	PNMPUPPP
Mchicken ^ ^	PLTSNPPP
Mchicken and egg	ULQPNPPP
Mchili  pepper	VKNPRPPP
Mchinese  tea	NUNPNPPP
Mchip  at	PTQPLPPP
Mchive ^ ^	OKSPTPPP
Mchocolate  chip	ONTPPPPP
Mchocolate  dip	PTNPOPPP
Mchocolate  icing	PMPPSPPP
Mchoi  sum	NUNPOPPP
Mchojang ^ ^	KOWPPPPP
Mchopped ^ ^	NPUPOPPP
Mchorizo ^ ^	PNVPLPPP
Mchristma  dinner	LTPPPPPP
Mchristma  lunch	TLPPPPPP
Mchrysanthemum  tea	PUOPMPPP
Mchunk ^ ^	OPPPVPLP
Mchunky  guacamole	TLPPPPPP
Mcinnamon  roll	TLLPTPPP
Mcinnamon ^ ^	PWLPMPPP
Mcitron  marmalade	NNVPNPPP
Mcitrus  fruit	PPMPTPPP
Mcleaned ^ ^	MPUPNPPP
Mclotted  cream	PVOPLPPP
Mclove ^ ^	OPUPLPPP
Mcoated , skinless	OPLPUPPP
Mcoated ^ ^	LPNPVPPP
Mcoating  eaten	NPMPUPPP
Mcobra ^ ^	LUPPPPPP
Mcocoa  butter	VLNPPPPP
Mcoconut  chutney	PTNPNPPP
Mcoconut  milk	RHUPRPPP
Mcoconut  yogurt	PTPPMPPP
Mcoffee  cart	ULPPPPPP
Mcoffee  cocoa	PNVPLPPP
Mcoffee with milk	PRRPLPPP
Mcola ^ ^	NMVPOPPP
Mcold _ \u6d77\u5e26\u4e1d	NVNPNPPP
Mcoleslaw ^ ^	PUNPMPPP
Mcombo ^ ^	KPPPVPPP
Mcook in sauce	NPNPTPPP
Mcooked  #exactg	OMVPOPPP
Mcooked  oatmeal	MTPPOPPP
Mcooked  sausage	WIPPPPPP
Mcooked , fat	PPLPTPPP
Mcooked , with butter	OPLPVPPP
Mcooked , with oil	OPMPUPPP
Mcooked in water	UPLPNPPP
Mcooking  spray	ONMPWPPP
Mcooky  crumble	UNOPNPPP
Mcool  bean	UNOPNPPP
Mcorn  chowder	MUNPPPPP
Mcorn  cup	PXNPJPPP
Mcorn on the cob	OULPQPPP
Mcorned  beef	PNUPNPPP
Mcosta  medium	VJPPPPPP
Mcrab  meat	POKPVPPP
Mcracker ^ ^	PNPPSPPP
Mcrazy  feta	MRUPMPPP
Mcream  latte	PJPPVPPP
Mcream  sauce	PNNPUPPP
Mcream  tea	PSPPMPPP
Mcream of the crop	VLOPOPPP
Mcream of wheat	LUPPPPPP
Mcream or white	PKNPWPPP
Mcreamer ^ ^	PMOPTPPP
Mcreaming  soda	LPUPPPPP
Mcreamy  avocado	VNLPPPPP
Mcrinkle  fry	OWNPLPPP
Mcrisp ^ ^	NROOSPOP
Mcrispy  skin	LUPPPPPP
Mcroissant ^ ^	KOPPUPPP
Mcrumbled ^ ^	NPVPLPPP
Mcrushed  peanut	OOTPOPPP
Mcrusty  roll	KXNPPPPP
Mctr  benne	MTPPPPPP
Mcubed ^ ^	OPVPKPPP
Mcupcake so i	KUPPPPPP
Mcurd ^ ^	NUOPOPPP
Mcurry  sauce	PUQPKPPP
Mcurry ^ ^	PNMPUPPP
Mcurtido ^ ^	MTOPPPPP
Mcustard  french	UKPPPPPP
Mcut  into	MPVPNPPP
Mdahi ^ ^	OWMPNPPP
Mdarjeeling ^ ^	MVOPNPPP
Mdark  green	OJMP[PPP
Mdashi ^ ^	LOVPPPPP
Mdate  night	XJPPOPPP
Mdate  scone	KUPPPPPP
Mdauphinoise ^ ^	PTNPNPPP
Mday  #03	TNPPOPPP
Mday  old	IPXPPPPP
Mde  milanesa	WPPPJPPP
Mdecaf , with nondairy	PONPTPPP
Mdemi  glace	PKUPPPPP
Mdidnt  touch	UONPNPPP
Mdiet  snapple	OUOPMPPP
Mdiet ^ ^	OOLPVPPP
Mdinner  roll	LYOPMPPP
Mdinner ^ ^	WOOPLPPP
Mdip ^ ^	QMOPTPPP
Mdouble  espresso	PLTPPPPP
Mdr  rice	VJPPPPPP
Mdrained ^ ^	MPUPOPPP
Mdrawn  butter	KVPPPPPP
Mdressing ^ ^	NNPNWPPP
Mdried  frozen	PPLPUPPP
Mdrink ^ ^	LPPPTPPP
Mdrumstick ^ ^	PNTPOPPP
Mdry  jan	UMNPPPPP
Mdry  mix	NPMPVPPP
Mdry  pot	PMNPUPPP
Mdry  toast	IXPPPPPP
Mdry  weight	LPVPOPPP
Mdry  zero	OPLPUPPP
Mdry ^ ^	SORPMPPP
Mdulce  de	PNUPMPPP
Mdurian ^ ^	PKNPVPPP
Meel on rice	LPVPNPPP
Megg  at	RTKPNPPP
Megg  avocado	PUOPLPPP
Megg  bagel	PLOPUPPP
Megg  burger	PMOPUPPP
Megg  cheese	PMNPUPPP
Megg  freezing	TLPPPPPP
Megg  ham	PMRPRPPP
Megg  tart	MSMPSPPP
Megg  toast	PIOPXPPP
Megg  white	UMOPQPPP
Megg and avocado	PVKPPPPP
Megg and bacon	PMSPPPPP
Megg in #unitbasket	WNKPPPPP
Megg in it	SPMMSPPP
Megg on my	VKOPPPPP
Melevense  energy	TLPPPPPP
Menergy  #exactg	NOPPPMPV
Menergy  browny	PPPPUPKP
Menergy  burned	WPPPPLPM
Menergy  granola	PPPPPSPM
Menergy  left	WPPPPNPK
Menergy  lunch	NPPPPOPT
Menergy  pack	PPPPPUMO
Menergy  protein	OPPPPUNN
Menergy  ready	OPPPPVNM
Menergy  worth	OPPPPWPK
Menergy  yogurt	OPPPPWNL
Menergy ^ ^	NOOOONSU
Menergy on the label	PPPPPPMT
Mespresso  by	UNMPPPPP
Meverything  bagel	ONQPSPPP
Meverything  seasoning	JURPPPPP
Mextra  a	RROPOPPP
Mextra  butter	TNOPOPPP
Mextra  cheese	NUOPOPPP
Mextra  egg	ZLMONPPP
Mextra  filling	LPPPUPPP
Mextra  gum	JVPPPPPP
Mextra  hot	IPUPQPPP
Mextra  meat	KPOPVPPP
Mextra  pav	TMPPPPPP
Mextra  sambal	VMNPOPPP
Mextra  vegetable	KPPPUPPP
Mfarmer  cheese	MOUPPPPP
Mfastfood  restaurant	TPMPOPPP
Mfat  added	NONRTPPP
Mfat ^ ^	NNNRUPPP
Mfeather  light	SMPPPPPP
Mfeta  #exactg	PWMPLPPP
Mfeta  salad	PJPPWPPP
Mfever  tree	ISUPOPPP
Mfiber  #w1	KUPPPPPP
Mfig and honey	PLTPPPPP
Mfigure  am	WKPPOPPP
Mfigure  figure	TMPPPPPP
Mfigure  hour	LWPPNPPP
Mfigure  hr	UNPPNOPP
Mfigure  layer	GWPPSPPP
Mfigure  minute	KSPPSPPP
Mfigure  pm	ULOPROPP
Mfigure ^ ^	UNOPOPOP
Mfilled  tortellini	LPPPUPPP
Mfilled with vegetable	LPPPTPPP
Mfish  curry	OTNPOPPP
Mfish  shaped	TPLPQPPP
Mfishcake  cabbage	PUNPMPPP
Mflaked  almond	PVMPMPPP
Mflat  noodle	LOXPOPPP
Mflavored  #exactg	VPJPPPPP
Mflavored  whole	JPPPWPPP
Mflavored ^ ^	YOKPNPPP
Mfoam  roll	VKPPPPPP
Mfocaccia ^ ^	PNOPTPPP
Mfor  dinner	WPPPJPPP
Mfortune  cooky	KWPPNPPP
Mfrappuccino ^ ^	PMPPSPPP
Mfree  range	KUPPPPPP
Mfrench  dressing	PNOPSPPP
Mfrench  onion	PVNPLPPP
Mfresh  #exactg	NPVPLPPP
Mfresh  fig	KVPPPPPP
Mfresh  from	UPNPNPPP
Mfresh  gazpacho	ULPPPPPP
Mfresh  meat	UKPPPPPP
Mfresh  milk	NKXPOPPP
Mfresh  squeezed	WPJPOPPP
Mfresh ^ ^	PPJPWPPP
Mfridge  cig	JVPPPPPP
Mfried  burrito	KPWPNPPP
Mfried  cauliflower	OKOPVPPP
Mfried  cheese	OUNPNPPP
Mfried  egg	PUOPMPPP
Mfried  fish	PTKROPPP
Mfried  onion	PNUPOPPP
Mfried  rice	MOPQSPPP
Mfried ^ ^	VOLPPPPP
Mfrom  concentrate	KPSPRPPP
Mfrom  dried	NPLPVPPP
Mfrom  frozen	KPWPOPPP
Mfrom  mix	LPPPTPPP
Mfrom  restaurant	KPVPOPPP
Mfrozen  #exactg	ONUPNPPP
Mfrozen  #w1	ZNKPMPPP
Mfrozen  banana	OHYPPPPP
Mfrozen  meal	IUMPVPPP
Mfrozen  vegetable	OVNPMPPP
Mfruit  juice	PLSPRPPP
Mfruit or nut	PNNPTPPP
Mfry  at	MUOPPPPP
Mfry ^ ^	NPOSQPPP
Mfudge  browny	POLPUPPP
Mgalbi ^ ^	SSKPPPPP
Mganach ^ ^	MPNPUPPP
Mgao ^ ^	LPQPSPPP
Mgarden  vegetable	NWPPLPPP
Mgarlic  bread	UUNMJPPP
Mgarlic  dip	PVLPNPPP
Mgarlic  rice	PVLPOPPP
Mgarlic  sauce	OKTQRPPP
Mgarlic ^ ^	OSTPKPPP
Mginger  from	WMMPPPPP
Mginger  lemon	POUPLPPP
Mginger  scallion	PUMPOPPP
Mginger  syrup	OWJPPPPP
Mginger  tea	HUPPSPPP
Mgirl  dinner	TLPPPPPP
Mgizzard ^ ^	MRTPMPPP
Mglass of red	OXPPPIPP
Mglass of white	PYPPPGPP
Mglazed  salmon	PNNPUPPP
Mglenfiddich  #03	KUPPPPPP
Mglutinous  rice	PKUPPPPP
Mgo  go	LPPPTPPP
Mgomen ^ ^	LVOPNPPP
Mgraham  cracker	PKRPSPPP
Mgrain  rice	NNNPVPPP
Mgrande ^ ^	OPOPMOVP
Mgrated  cheese	PSMPPPPP
Mgrated  daikon	PVMPMPPP
Mgravy and a	PMUPOPPP
Mgreek  salad	PWNPKPPP
Mgreen  bean	PWKPOPPP
Mgreen  onion	PULPPPPP
Mgreen  salad	PWKPNPPP
Mgreen  vegetable	PMOPTPPP
Mgrilled  chicken	PMUPOPPP
Mgrilled  sandwich	PMOPUPPP
Mground  from	UOMPNPPP
Mgs  #04	HXPPPPPP
Mguava  juice	PNPPRPPP
Mgujju  thali	LTPPPPPP
Mgula  melaka	PKUPPPPP
Mhalf  baked	WKLPRPPP
Mhalf ^ ^	PNNPTPPP
Mhalfsugar ^ ^	MPTPOPPP
Mham ^ ^	ORLRRPPP
Mhangover  cure	TPPPLPPP
Mhannah ^ ^	TMOPPPPP
Mharissa  chicken	OMVPOPPP
Mharmless  harvest	LTPPPPPP
Mhigh  fiber	LOPPWOPP
Mhint  water	PWPPOKPP
Mhoisin , cucumber	PKVPPPPP
Mhoisin ^ ^	PSQPLPPP
Mhollandaise ^ ^	MOUOOPPP
Mholy  basil	LPUPPPPP
Mhomemade  chili	JVPPPPPP
Mhomemade  lentil	JVPPPPPP
Mhomemade ^ ^	NOLPVPPP
Mhot  bar	VONPNPPP
Mhot  cider	LTPPPPPP
Mhot  honey	PNTPNPPP
Mhot  lemon	OXOPJPPP
Mhot  milk	MTQPNPPP
Mhot  pepper	MMWPPPPP
Mhot  potato	YGPPPPPP
Mhot  stone	WOMPMPPP
Mhot  water	NPTPNPPP
Mhot  wrap	PONPTPPP
Mhotdog  bun	PKOPVPPP
Mhotel  breakfast	SMPPPPPP
Mhummus  tomato	PSMPPPPP
Mice  spice	VJPPPPPP
Micecream ^ ^	OUMQNPPP
Miced  lemon	OTQOMPPP
Miced  milk	PWLPNPPP
Miced ^ ^	OPNTOPPP
Micing ^ ^	MLTRQPPP
Micing on the cake	UMNPPPPP
Mindividual ^ ^	LPOPTPPP
Minnocent  strawberry	MSPPPPPP
Minside  scoop	KUPPPPPP
Minside ^ ^	WPOPKPPP
Minto  #exactg	UPPPLPPP
Mis  a	LPPPTPPP
Mitem  egg	MPOPPTPP
Mitem  had	XPPPLOMP
Mjacket  potato	ONNPUPPP
Mjackson  height	TOMPPPPP
Mjar  salad	OVPPPKPP
Mjeera  rice	PWKPOPPP
Mjelly  custard	PPSPMPPP
Mjr  frosty	PTOPNPPP
Mjuice  from	IWPPPPPP
Mjumbo  oat	OVSPPIPP
Mkadala  curry	PWPPIPPP
Mkale  from	VJPPPPPP
Mkaya  butter	PPTPLPPP
Mkcal ^ ^	YNOLOPPP
Mkebab  mein	TLPPPPPP
Mkesar ^ ^	OOUPMPPP
Mkey  lime	OOTPNPPP
Mkhus  khus	NPTPOPPP
Mkimchi  #01	PUPPLPPP
Mkimchi ^ ^	PUIPSPPP
Mkinako ^ ^	OTQPLPPP
Mkiwi  flatmate	VJPPPPPP
Mkoala  march	LTPPPPPP
Mkopi  o	PTMPOPPP
Mlady  grey	MWOPNPPP
Mlarge  bowl	OPOPNNRU
Mlatte  makeup	TLPPPPPP
Mlayer ^ ^	VPOPKPPP
Mlayer of eggplant	WOMPMPPP
Mleaf ^ ^	PTOPQPMO
Mlean , raw	PPTPLPPP
Mlean ^ ^	NPLPVPPP
Mleftover  rice	WMLPPPPP
Mleg  ham	LVOPPPPP
Mlemon  aioli	PSMPPPPP
Mlemon  butter	NQNPTPPP
Mlemon  pepper	PMVPLPPP
Mlemon  potato	PTPPLPPP
Mlemon and sugar	PWJPPPPP
Mlemonade ^ ^	OKRPSPPP
Mlentil  #unitcup	PUNPMPPP
Mless  lowsugar	OPTPMPPP
Mlettuce  cup	OULPPPPP
Mlettuce  wrap	PLTPPPPP
Mlettuce ^ ^	RMRPPPPP
Mlife  saver	SNOPPPPP
Mlight  creamy	PPLPTPPP
Mlight  meat	PPTPLPPP
Mlight  sweetener	ONMPVPPP
Mlight  syrup	MPVPNPPP
Mlight or dark	OPMPTPPP
Mlightly  salted	KROPTPPP
Mlime  juice	PVNPLPPP
Mlittle  rice	NPPPNVOP
Mlol ^ ^	TPPPMPPP
Mlondi ^ ^	LVPPOPPP
Mlondon  bagel	LTPPPPPP
Mlong  bean	PKVPOPPP
Mlong  grain	LPQPTPPP
Mlong  island	JXPPPOPP
Mlowfat ( 1%	PPKPVPPP
Mlunch  box	WLNPNPPP
Mm ^ ^	YNNPKPPP
Mmalt ^ ^	MVPPMPPP
Mmargarine ^ ^	PLMPWPPP
Mmargarita  from	UKPPPPPP
Mmarmalade ^ ^	MUOPPPPP
Mmarmite ^ ^	PUPPLPPP
Mmarshmallow ^ ^	MTMSPPPP
Mmartini ^ ^	PMOPTPPP
Mmascarpone ^ ^	PUKPPPPP
Mmata  rice	OTQPLPPP
Mmattha ^ ^	PULPOPPP
Mmayonnaise  type	MSLPTPPP
Mmayonnaise and celery	PNVPLPPP
Mmayonnaise and corn	PRNPPPPP
Mmcdonald  #03	UKPPPPPP
Mmcdonald  cheeseburger	LUPPPPPP
Mmeal  prep	YLPPKPPP
Mmeal ^ ^	MPPPTPPP
Mmeat  burrito	LUPPOPPP
Mmeat ^ ^	TOKOSPPP
Mmedium ^ ^	OPMPJPZP
Mmee  kia	PKWPOPPP
Mmee  sua	PSNPOPPP
Mmelted  cheese	PMOPUPPP
Mmexican  rice	PSMPPPPP
Mmike  way	OPTPMPPP
Mmild ^ ^	NOSPPPPP
Mmilk  #02	PVPPJPPP
Mmilk  had	TOMOPPPP
Mmilk  tea	SGQPVPPP
Mmilk  was	UMNPPPPP
Mmilk and a	PULPPPPP
Mmilky  fresh	TLPPPPPP
Mmince ^ ^	VPMMPPPP
Mmini  pepper	PUPPPLPP
Mmini  pork	PLPPPTPP
Mmini and a	PPVPJPPP
Mmiso  soup	OVOPMPPP
Mmixed  vegetable	PLVPPPPP
Mmixed ^ ^	UPLPOPPP
Mmocha ^ ^	PNLPUPPP
Mmom  is	LPPPTPPP
Mmomo and yuzu	VKNPPPPP
Mmoong  bean	MOVPOPPP
Mmorning  roll	ITPPSPPP
Mmorning  tea	UKPPPPPP
Mmsw  durian	MSPPPPPP
Mmtr  rava	LTPPPPPP
Mmultigrain  rice	PSMPPPPP
Mmunchy  energy	UKPPPPPP
Mmuscat ^ ^	LRVPLPPP
Mmushroom  #exactg	PTPPMPPP
Mmushroom  sauce	PKNPWPPP
Mmutton  dressed	SMPPPPPP
Mmy  mom	LPSPQPPP
Mnashta  energy	TLPPPPPP
Mnasi  impit	PMSPPPPP
Mnature  valley	IWPPQPPP
Mneep  potato	PUOPMPPP
Mnegi ^ ^	LQUPNPPP
Mnew  pot	JVPPPPPP
Mnewton ^ ^	UONPOPPP
Mno  #01	JPPPVPPP
Mno  #02	JSPPSPPP
Mno  added	MPPPTPPP
Mno  bake	JTPPSPPP
Mno  bun	NPXPKPPP
Mno  dressing	JPOPXPPP
Mno  fear	LPPPUPPP
Mno  noodle	NPPPRPPP
Mno  rice	WPOPKPPP
Mno  sauce	LPPPTPPP
Mno  wait	SPPPMPPP
Mnondairy  milk	PNLPWPPP
Mnonfat  cap	PTPPLPPP
Mnoodle  pork	POVPKPPP
Mnoodle  soup	PLOPVPPP
Mnt \$ figure	TOMPOPPP
Mnut ^ ^	SKNOUPPP
Moat  latte	NVOPOOOP
Moat ^ ^	PMUPNPPP
Moatmeal  cardigan	TLPPPPPP
Moaxaca  cheese	OMUPPPPP
Moil ^ ^	QNKPWPPP
Moj ^ ^	OUOPNPPP
Mold  town	HXPPPPPP
Momelette ^ ^	NTPPNPPP
Monion  #exactg	PUOPLPPP
Monion  ring	PVLPOPPP
Monion ^ ^	OOORQPPP
Monsen  tamago	PTLPPPPP
Morange  sugar	PUMPOPPP
Morder # figure	UPPPPMPP
Moriginal  iced	PPLPTPPP
Mover  easy	MRWPJPPP
Mover  rice	TONPPPPP
Mover the wall	LPPPTPPP
Moyster  cracker	PVJPPPPP
Moyster  egg	PMUPNPPP
Moyster  sauce	PVQPIPPP
Mpan  dulce	JVPPPPPP
Mpancake  day	VKPPPPPP
Mpanini ^ ^	QKNPWPPP
Mpapadum ^ ^	PNTPNPPP
Mpari ^ ^	UONPOPPP
Mparmesan  #exactg	PROPOPPP
Mparmesan  salad	PKPPUPPP
Mparmesan ^ ^	MWOOOPPP
Mpartially  defatted	NPPPSPPP
Mpassionfruit ^ ^	PMWPLPPP
Mpasta  bowl	TLOPPPPP
Mpasta  la	UKPPPPPP
Mpasta ^ ^	OKPPVPPP
Mpastry  top	PONPTPPP
Mpatty  is	TPLPPPPP
Mpea  risotto	PLOPUPPP
Mpea  soup	VJQPPPPP
Mpea , carrot	PNUPMPPP
Mpea and gravy	PUKPPPPP
Mpea in a	UKPPPPPP
Mpeanut  dipping	OTMPPPPP
Mpeanut  powder	OMRTOPPP
Mpeanut  sauce	RTLONPPP
Mpear  shaped	UMOPPPPP
Mpeel ^ ^	KPPRSPPP
Mpeeled ^ ^	NPUPMPPP
Mpeking  duck	TLPPPPPP
Mpepper  sauce	PQMPSPPP
Mpepperoni ^ ^	PNUPMPPP
Mperfectly  ripe	UMPPOPPP
Mperinaise ^ ^	MTQPNPPP
Mpesto and parmesan	PULPPPPP
Mphulka ^ ^	MTPOPPPP
Mpickled  carrot	OITPTPPP
Mpickled  cucumber	PTKPQPPP
Mpickled  ginger	POQPPPPP
Mpie in the sky	UKPPPPPP
Mpineapple  new	PSOPNPPP
Mpineapple  vodka	PMLPWPPP
Mpink  grapefruit	KRTPNPPP
Mpita  pocket	PLPPTPPP
Mpita  salad	PUPPKPPP
Mplain  bagel	LOSPRPPP
Mplain  rice	PVKPPPPP
Mplain ^ ^	XNOPLPPP
Mplain and simple	VPLPNPPP
Mplant  milk	OOMPWPPP
Mpod ^ ^	IPUPRPPP
Mpodded ^ ^	NNTPPPPP
Mpolenta ^ ^	NUNPOPPP
Mpomegranate ^ ^	POSPOPPP
Mpopper ^ ^	NUOPMPPP
Mpork  belly	QMXPKPPP
Mpork  floss	PUIPRPPP
Mpork  roll	UPLPNPPP
Mpork  scratching	PULPNPPP
Mpork ^ ^	OMTPPPPP
Mport ^ ^	TLPPPPPP
Mportion ^ ^	KPPPPPUP
Mpot  from	OPPPUPMP
Mpot  noodle	MUOPPPPP
Mpot ^ ^	OPOPNOVP
Mpotato  bhaji	PLTPPPPP
Mpotato  sagu	NVMPPPPP
Mpotato and pepper	OULPOPPP
Mpotato with gravy	PMPPSPPP
Mpre  cooked	LPLPXPPP
Mprotein  #01	KPPPUPPP
Mprotein  #exactg	WLMPPPPP
Mprotein  chicken	VPLPNPPP
Mprotein ^ ^	MPNPUPPP
Mpudding  lane	UOMPOPPP
Mpudding ^ ^	NSOQOPPP
Mpuerto  rican	OPNPUPPP
Mpuff  pastry	PKVPOPPP
Mpurple  sweet	OUPPLPPP
Mquartered ^ ^	OPUPLPPP
Mquartersugar ^ ^	NPUPMPPP
Mquinoa  pumpkin	PNTPNPPP
Mquinoa  salad	ONOPTPPP
Mragu ^ ^	PNNPTPPP
Mrasher  bacon	XMKPPPPP
Mraspberry  #unitpiece	PMNPUPPP
Mready  made	KPNPWPPP
Mready  salted	OPUPMPPP
Mready  to	HVRPOPPP
Mred  bean	NRWQHPPP
Mred  date	PKTPQPPP
Mred  herring	YKMPOPPP
Mred  hot	VKPPPPPP
Mred  leicester	PMTPOPPP
Mred  lentil	OORPPPPP
Mred  sauce	LOVPOPPP
Mreducedfat ^ ^	PPJPVPPP
Mregular  cola	PTPPPLPP
Mregular  size	NPNPOPUP
Mremoulade ^ ^	MOTPPPPP
Mremoved ^ ^	LPPPTPPP
Mrestaurant  curry	KUPPPPPP
Mrestaurant ^ ^	TPKPRPPP
Mrestaurant _ \u9505\u8d34	KUPPPPPP
Mrice  at	PVOPKPPP
Mrice  ate	PKPPUPPP
Mrice  ball	PJUPQPPP
Mrice  black	PRRPLPPP
Mrice  bowl	TGKPZPPP
Mrice  box	PLOPUPPP
Mrice  cereal	PMMPVPPP
Mrice  from	OTOPNPPP
Mrice  grated	PUNPMPPP
Mrice  green	PUPPKPPP
Mrice  had	NVRPJPPP
Mrice  miso	PUQPJPPP
Mrice  omelette	PVNPMPPP
Mrice  pea	PVPPKPPP
Mrice  rasam	PVKPOPPP
Mrice  skinless	PKPPUPPP
Mrice  soup	PJUPQPPP
Mrice  water	VLOPPPPP
Mrice _ \u5269	WMLPPPPP
Mrice _ \u540e	UKPPPPPP
Mrice and mince	PMTOPPPP
Mrice and pea	PZNPIPPP
Mrice and yogurt	PSMPPPPP
Mrice with #02	NUMPPPPP
Mrice with mushroom	PMPPSPPP
Mrinsed ^ ^	OPUPMPPP
Mripe  banana	VLLPRPPP
Mrm  #03	TPNPOPPP
Mroasted  #exactg	POVPKPPP
Mroasted  potato	PUMPNPPP
Mroasted  red	PKTPQPPP
Mroasted  tomato	OSMPRPPP
Mroasted ^ ^	QPVPJPPP
Mrokeby  protein	MTPPPPPP
Mroll of kimbap	WIPPPPPP
Mrolled ^ ^	SPMPPPPP
Mroot  beer	MTOPPPPP
Mrosemary  focaccia	JVPPPPPP
Mroti ^ ^	PWKPNPPP
Mruby  red	ULPPPPPP
Mrutabaga ^ ^	OUNPMPPP
Mrye  bread	OWPPJPPP
Msabja  vermicelli	NMUPPPPP
Msabzi ^ ^	PKOPVPPP
Msaffola  masala	LTPPPPPP
Msage  butter	MWNPOPPP
Msage ^ ^	PNWPKPPP
Msalad  #01	PSPPMPPP
Msalad  #exactg	PMOPTPPP
Msalad  bar	UKPPPPPP
Msalad  cream	PXPPHPPP
Msalad  flavored	PPTPLPPP
Msalad  was	JVPPPPPP
Msalad ^ ^	PNROQPPP
Msalmon ^ ^	NNWPNPPP
Msalsa  #exactg	PKRPSPPP
Msalt ^ ^	QQIPUPPP
Msalt and vinegar	PNVPMPPP
Msalted  butter	OTMPPPPP
Msalted  caramel	NOOPTPPP
Msambal ^ ^	OSTPJPPP
Msauce ^ ^	NMOSTPPP
Msauerkraut ^ ^	NVNPNPPP
Msausage , ate	PTKPQPPP
Msausage in white	PLTPPPPP
Mschmear of cream	UKPPPPPP
Mscooped  up	XOMPLPPP
Mscrambled , or fried	OPLPUPPP
Msea ^ ^	WNMNOPPP
Mseafood  paella	MSPPPPPP
Mseasoning ^ ^	QOLOUPPP
Mseed ^ ^	QJRPRPPP
Mseltzer ^ ^	PUOPLPPP
Msemi ^ ^	MMUPPPPP
Mseparately ^ ^	UPPPKPPP
Msesame  paste	PKWPOPPP
Msharp  cheddar	LWPPNPPP
Mshatteringly  crisp	TMPPPPPP
Msheet  pan	MUPPPOPP
Mshell ^ ^	GPQSUPPP
Mshelled  edamame	MSPPPPPP
Mshelled ^ ^	PPUPLPPP
Mshepherd  purse	NNVPNPPP
Mshihlin ^ ^	VNPPLPPP
Mshort  grain	MQNPTPPP
Mshort and sweet	UNNPOPPP
Mshredded  beef	PNWPLPPP
Mshredded  cabbage	PULPOPPP
Mshrimp  broccoli	PRLPRPPP
Mshrimp  cocktail	PPVPJPPP
Mshrimp  cracker	PWLPNPPP
Mshrimp  posture	UKPPPPPP
Mshrimp  rice	PJPPVPPP
Mside  salad	OUMPPPPP
Mside  up	MPPPTPPP
Msingle  origin	ITPPSPPP
Msingle  scoop	XOOPJPPP
Msingle ^ ^	VPPPKPPP
Msixinch  no	PPPPMPSP
Msixinch ^ ^	OPOPNPUO
Msize  #03	JVPPPPPP
Mskin ^ ^	HOOUTPPP
Mskinless ^ ^	NOKWQPPP
Mskip ^ ^	OTPPOPOP
Msleigh  ride	LPPPTPPP
Msliced  banana	PVLPOPPP
Msliced  bread	UNNPOPPP
Msliced  into	LPUPOPPP
Msliced  up	UPMPOPPP
Mslimfast ^ ^	PRLPRPPP
Mslow  cooked	RSNPMPPP
Mslow  simmered	TLPPPPPP
Msmall  #unitbowl	POPPOWKP
Msmall  bag	OPPPPOUN
Msmall  bowl	OPOPOLSS
Msmall  chip	NPOPPXMO
Msmall  jamba	MPPPPTPP
Msmall  plate	NPOPPLOX
Msmall  potato	[QPPPFOP
Msmall  rice	ONOPO]IO
Msmall  wonton	PYPPPHPP
Msmall ^ ^	LOPPJOYR
Msmashed  avocado	OVNPMPPP
Msmoked  duck	PMUPNPPP
Msmoked  haddock	PLTPPPPP
Msmoked  salmon	OXMPMOPP
Msmoky  chicken	SLQPPPPP
Msmooth  peanut	KTOPRPPP
Msoaked  almond	OTOPOPPP
Msoda  water	PRTPJPPP
Msoda ^ ^	PKUOPPPP
Msoft  chapati	VJPPPPPP
Msoft  idli	WJPPPPPP
Msoft  shell	LTPPPPPP
Msoft  taco	IWPPPPPP
Msoft  tofu	PKUPPPPP
Msoft ^ ^	TPJPRPPP
Msoftened ^ ^	PPUPKPPP
Msoup  #exactg	PLPPUPPP
Msoup  no	VOPRIPPP
Msoup ^ ^	NOOQTPPP
Msoup with egg	PPUPKPPP
Msour  bamboo	OMUPOPPP
Msour  cream	OOMTRPPP
Msour  grape	XJOPPOPP
Msour  plum	OUNPNPPP
Msour  pork	SPKPSPPP
Msourdough and a	PPQPPPPP
Msouth  beach	KUPPPPPP
Msouthern  fried	KTPPQPPP
Msoy  bean	RTLPNPPP
Msoy  sauce	QNSPOPPP
Msoy ^ ^	PMWPMPPP
Mspaghetti ^ ^	PMMPWPPP
Mspear ^ ^	OPPPTPMP
Mspice  level	UOQPLPPP
Mspicy  hot	PMNPUPPP
Mspicy  jambalaya	TLPPPPPP
Mspinach ^ ^	NRSPMPPP
Mspray of frylight	TLPPPPPP
Mspread  from	KPPPUPPP
Mspread ^ ^	LNSPSPPP
Mspread and tomato	MPPPSPPP
Msquare ^ ^	SPPPRPLO
Msqueezed  from	UPOPMPPP
Msteak  beef	PPLPUPPP
Msteamed  chicken	OTPPMPPP
Msteamed  tofu	PQLPSPPP
Msteamed ^ ^	PNVPMPPP
Mstew ^ ^	RMMPUPPP
Mstewed  rhubarb	OUNPOPPP
Mstill  warm	UPMPNPPP
Mstir  fried	WPNPKPPP
Mstirfry  vegetable	PVPPKPPP
Mstirfry ^ ^	PKOPVPPP
Mstone ^ ^	KMVSPPPP
Mstoned ^ ^	OPUPLPPP
Mstore ^ ^	WLOPPPPP
Mstrawberry  banana	OJTPRPPP
Mstrawberry  for	LTPPPPPP
Mstreet  toast	IWPPPPPP
Mstring  cheese	PTMPPPPP
Msu  ji	LVNPPPPP
Msub ^ ^	PLVPNPPP
Msugar ^ ^	QOPRNPPP
Msugarfree  hot	PPTPMPPP
Msugarfree  iced	PNWNNPPP
Msugarfree  tea	PVNPMPPP
Msugarfree _ \u8c46\u6d46	OVLPOPPP
Msunday  lunch	VMOPOPPP
Msundried  tomato	PMRPRPPP
Msunny  side	LZMPNPPP
Msuper  bowl	VLNPPPPP
Msuper  green	JVSPMPPP
Msuper  ring	KUPPPPPP
Msurf and turf	LTPPPPPP
Msushi and i	KUPPPPPP
Msweet  as	WMMPOPPP
Msweet  bean	OPRPOPPP
Msweet  curd	OULPOPPP
Msweet  dahi	OTMPPPPP
Msweet  iced	KVPPPPPP
Msweet  sauce	PMWPMPPP
Msyrup  soaked	UKPPPPPP
Mt  #02	JVPPPPPP
Mtake  #03	ITPPSPPP
Mtall  blonde	PPPPPULP
Mtart  filled	LTPPPPPP
Mtea  break	WIPPPPPP
Mtea  egg	MYOPLPPP
Mtea  energy	WIPPPPPP
Mtea  tonight	VJPPPPPP
Mtea and #02	LTPPPPPP
Mtea with milk	NTOPOPPP
Mtemperature ^ ^	MPPPSPPP
Mteriyaki  chicken	NMWPMPPP
Mthi  isnt	IWPPPPPP
Mthick  crust	MPPPTPPP
Mthin  #w1	TPOPMPPP
Mthinly  sliced	NPTPNPPP
Mting ^ ^	KVOPPPPP
Mtiny  #w1	UPOPNOOP
Mtoast  #01	PKPPUPPP
Mtoast  after	UKPPPPPP
Mtoast  egg	PSSPJPPP
Mtoast with #02	PLPPTPPP
Mtoasted  white	PKVPOPPP
Mtoasted ^ ^	VOLPOPPP
Mtoasty  granola	ULPPPPPP
Mtoffee ^ ^	OPUPLPPP
Mtofu  miso	PTPPLPPP
Mtomato  basil	PLPPTPPP
Mtomato  broth	OPUPLPPP
Mtomato  juice	NXRPHPPP
Mtopping ^ ^	IPRRSPPP
Mtorn ^ ^	PPVPKPPP
Mtricep  dip	SMPPPPPP
Mtuna  mayonnaise	PRUPKPPP
Mtuna  rice	PORPOPPP
Mtuna in springwater	PJVPPPPP
Mturkey , cranberry	NOTPOPPP
Mturkey ^ ^	VPKPPPPP
Mturnip  egg	OMWPMPPP
Mtwice  baked	KUPPPPPP
Mtzatziki ^ ^	OUQPLPPP
Muncooked ^ ^	NPTPNPPP
Muni  cafe	PPPPPPPP
Muni  president	HXPPPPPP
Munsweetened  almond	PLUPPPPP
Munsweetened  soy	PXKPNPPP
Munsweetened , #exactg	PPKPUPPP
Mupper  crust	LTPPPPPP
Mvanilla  #exactg	PPUPKPPP
Mvanilla with aunithandful	NPVPLPPP
Mvanilla with caramel	PPMPSPPP
Mwalnut and brown	PVJPPPPP
Mwarm  milk	IYOPPPPP
Mwarm  pita	UMOPPPPP
Mwater  infused	MSPPPPPP
Mwater ^ ^	QNUOMPPP
Mwater and a	PMSPQPPP
Mwatermelon  sugar	[FOPPPPP
Mwfh ^ ^	SOOPOPPP
Mwheat  bun	OPMPUPPP
Mwheat , with cheese	PPMPSPPP
Mwheat ^ ^	LOSPSPPP
Mwheat with all	PPVPKPPP
Mwhey  powder	PUKPPPPP
Mwhipped  butter	MUPPNPPP
Mwhite  bean	PPKPUPPP
Mwhite  bun	MMRPTPPP
Mwhite  butter	PZJPMPPP
Mwhite  chocolate	PNUPNPPP
Mwhite  pea	PMTPOPPP
Mwhite  rice	PYKPMPPP
Mwhite  rum	OOUPMPPP
Mwhite  wine	PRTPKPPP
Mwhite ^ ^	OOMPVPPP
Mwhite and wild	PPLPTPPP
Mwhiz and onion	MPUPNPPP
Mwhole  bag	PPNPNPUP
Mwhole  day	UNPPPOPP
Mwhole  enchilada	VOPPPLPP
Mwhole  fruit	OPNPUOPP
Mwhole  thing	KPOPMPYP
Mwhole  truth	MXPPPLPP
Mwhole ^ ^	LPWPQPLP
Mwhole or reducedfat	OPMPUOPP
Mwholefood  hot	UKPPPPPP
Mwholemeal , homemade	ONLPXPPP
Mwithout  added	LPPPUPPP
Mwithout  other	MPPPTPPP
Mwrap ^ ^	UMOPOPPP
Myam  sweet	PNSPPPPP
Myellow  noodle	MMWPOPPP
Myellow ^ ^	PPJPVPPP
Myerba  mate	LTPPPPPP
Myoajung ^ ^	UOPPLPPP
Myogurt  #exactg	POLPUPPP
Myogurt  covered	PJWPPPPP
Myoutiao ^ ^	NWQPJPPP
Mzero ^ ^	MPLPXPPP
Mzi  char	VLOPOPPP
M\u4e0a\u73ed\u6478  fish	TLPPPPPP
M\u4e1d ^ ^	NONPVPPP
M\u51bb\u67e0\u8336  lowsugar	PVMPMPPP
M\u5206  sugar	OOLPVPPP
M\u5473 ^ ^	OPLPVPPP
M\u5634\u8fb9\u8089 ^ ^	PUNPMPPP
M\u5976  oil	NPPSOPPP
M\u62cc\u996d ^ ^	PUPPKPPP
M\u7c89 ^ ^	MOPOTPPP
M\u8089\u677e ^ ^	PTPPLPPP
M\u8981  rice	TPOMPPPP
M\u8d70\u8471 ^ ^	LOOWNPPP
M\u98df\u3079\u3061\u3083\u3063\u305f ^ ^	UOPPLPPP
M\u997c ^ ^	MTOPPPPP
M\u9985 ^ ^	VONPMPPP
M\u9999 _ \u83dc	MPOSPPPP
M\u9ed1 _ \u829d\u9ebb\u6c64\u5706	LTPPPPPP
N#0.02  unknown3	MTPPPPPP
N#01  bean(-	SJRPPPPP
N#01  bread()	TOPPMPPP
N#01  cafe()	PSMPPPPP
N#01  meat()	WMLPPPPP
N#01size  food2	VLOPPPPP
N#02  #02	TPPPPPLP
N#02  chatter	OROPPPPP
N#02  cured()	TLQPPPPP
N#02  dish(-	NSMPRPPP
N#02  egg(-	PNQPRPPP
N#02  meat(-	PULPPPPP
N#02  nut()	TPLPPPPP
N#02  sweet(-	MYKPPPPP
N#02  unknown2	PTNPOPPP
N#02 colon #01	TPPPRKOP
N#03  dish()	PKWPNPPP
N#03  fruit()	MVMPPPPP
N#03  spice(-	PKUPPPPP
N#03 colon #02	UPPPPNMP
N#04  chatter	PMRPQPPP
N#04 colon detail	PPMPSPPP
N#exact  #02	QNPPPTNP
N#exact  #exact	TPPPPQLP
N#exact  #w2	PUPPPLPP
N#exact  bread()	MYMPOOPP
N#exact  cereal(-	PSNPOPPP
N#exact  food2	QPTOMOPO
N#exact  grain()	OJWPPQPP
N#exact  measure	PORONTPO
N#exact  nut(-	SLQPPPPP
N#exact  sandwich(-	OVMPOPPP
N#exact  sugar()	WOLOOPPP
N#exact  sugar(-	OWJPPPPP
N#exact  sweet(-	NTQPNPPP
N#exact  yogurt()	PKUPPPPP
N#exact and sandwich(-	PTOPNPPP
N#exact colon vegetable()	PVKPPPPP
N#exact comma #unit	PPPPPTMP
N#exact comma detail	QTMPNPPP
N#exact comma sweet()	OTOPOPPP
N#exact stop detail	MQSPOPPP
N#exact with fruit()	PSNPPPPP
N#unit  a	VPPPPJPP
N#unit  alcohol()	MZJPPPPP
N#unit  bread()	OSRPMPPP
N#unit  cafe()	OMUPPPPP
N#unit  energy	OOPPPOUO
N#unit  fish(-	OVKPPPPP
N#unit  fruit()	NTOPPPPP
N#unit  measure	QWOPOLMP
N#unit  meat()	PTLPQPPP
N#unit  other()	PWIPPPPP
N#unit  powder(-	OMVPOPPP
N#unit  sauce()	ONTPOPPP
N#unit  spice()	NSMPRPPP
N#unit  sugar()	OKWPPPPP
N#unit  yogurt()	PULPPPPP
N#unit comma detail	UOMPNPPP
N#unit comma unknown2	VOMPPPPP
N#w0  #w1	UPPPPMNP
N#w0  bread()	SRMPNPPP
N#w0  drink()	NPTOOPPP
N#w0  food1	TKOPRPPP
N#w0  grain()	UMJOVPPP
N#w0  sweet()	L[KPNPPP
N#w0 with unknown3	UNOPPPPP
N#w1  chatter	XKOPOPPP
N#w1  energy	PPPPUQMN
N#w1  measure	LPPPPPUP
N#w1  sweet()	OWKPPPPP
N#w1  unknown3	VKOPPPPP
N#w2  fruit()	MUOOPPPP
N#w2  meat()	UJRPPPPP
N#w2  sugar()	VJPPPPPP
N#w2  unknown3	RLOPTPPP
N#w3  unknown3	UMOPOPPP
N#x2  detail	ONTPPPPP
N^  #exact	PNPPPUNP
N^  alcohol()	RNPPPPPP
N^  alcohol(-	JTPSPOPP
N^  aunit	ONPPPTPP
N^  bread()	KWPPPOPP
N^  cured()	MTOPPPPP
N^  drink(-	LWOPPOPP
N^  food3	OUOPONPP
N^  fruit()	TLPPPPPP
N^  sandwich()	LUPPPPPP
N^  seller	QTPPOMPO
N^  snack()	KVPPPOPP
N^  soup()	JVPPPPPP
N^ with a	UPPPPLPP
N^ with detail	UNNPOPPP
Na  alcohol()	MUOPPPPP
Na  alcohol(-	KVOPPPPP
Na  bread()	OKVPPPPP
Na  bread(-	OMUPPPPP
Na  cafe()	RTNPMPPP
Na  drink(-	RSMPOPPP
Na  food3	MPUPPPOP
Na  fruit(-	RKSPPPPP
Na  grain()	SPOPPMQP
Na  grain(-	TJRPPPPP
Na  meat()	SQLPPPPP
Na  sandwich(-	NPVOMOPP
Na  sauce()	WKOPPPPP
Na  seller	KVPPPPPP
Na  snack()	TISPPPPP
Na  sweet(-	OVOPNPPP
Na  vegetable()	TNOPOPPP
Na  yogurt(-	PULPPPPP
Nalcohol()  #02size	PPPPPTLP
Nalcohol()  alcohol()	PM[PIPPP
Nalcohol()  detail	VOLPOPPP
Nalcohol()  drink()	PKRPSPPP
Nalcohol()  fish(-	PNLPVPPP
Nalcohol()  fruit()	PMWPLPPP
Nalcohol()  snack(-	PXOPIPPP
Nalcohol() comma #w0	TPPPPNOP
Nalcohol() comma alcohol()	PLVPNPPP
Nalcohol() with a	UPPPPKPP
Nalcohol() with alcohol()	RKWPMPPP
Nalcohol() with detail	PMVPMPPP
Nalcohol() with drink()	PKYPMPPP
Nalcohol() with drink(-	PIXPPPPP
Nalcohol() with food2	VONPNPPP
Nalcohol-)  #02	VPPPOPKP
Nalcohol-)  detail	VNKPRPPP
Nalcohol-)  drink()	PNLPVPPP
Nalcohol-)  figure	JPPPVPPP
Nalcohol-)  fruit()	PIWPQPPP
Nalcohol-)  sauce()	PNMPUPPP
Nalcohol-) comma alcohol()	PKUPPPPP
Nalcohol-) with alcohol()	PHYPPPPP
Nalcohol-) with food3	UMOPOPPP
Nalcohol-) with fruit()	PIWPPPPP
Nasize  detail	SKRPPPPP
Nasize  dish(-	MTPPPPPP
Nasize  food2	UMOPPPPP
Naunit  #02	PTPPPLPP
Naunit  #w3	LQPPPPSP
Naunit  alcohol()	KWNPPPPP
Naunit  detail	TRNONPPP
Naunit  dish(-	MXLPPPPP
Naunit  food2	TRLPOPPP
Naunit  grain()	OVLPPPPP
Naunit  snack()	LWOPOPPP
Naunit  sweet(-	KWOPPPPP
Naunit with cured()	PMTPPPPP
Nbean()  #02	PPPPPTLP
Nbean()  #exact	PPPPPMTP
Nbean()  detail	NRTPLPPP
Nbean()  dish()	PLMPWPPP
Nbean()  dish(-	PJOPWPPP
Nbean()  grain()	PTRPKPPP
Nbean()  soup(-	PTPPMPPP
Nbean() and detail	WMLPQPPP
Nbean() comma detail	PPNPSPPP
Nbean() comma vegetable()	PLRPRPPP
Nbean() with grain()	PULPOPPP
Nbean(-  bean-)	QSKPSPPP
Nbean-)  detail	LRTPNPPP
Nbean-)  grain()	OQUPLPOP
Nbean-) colon detail	NOVPMPPP
Nbean-) comma detail	OPWPJPPP
Nbean-) comma food2	NOLPWPPP
Nbean-) comma grain()	PTLPPPPP
Nbean-) with bread()	OVMPMPPP
Nbread()  #0/001	NOOPUPOP
Nbread()  #01	RPPPPHVP
Nbread()  #02	NPPPPLWP
Nbread()  #w0	OOOPOMUR
Nbread()  bread()	MJMP\\PPP
Nbread()  bread(-	PLPPUPPP
Nbread()  cafe(-	PXLPLPPP
Nbread()  cheese()	PWNPKPPP
Nbread()  detail	UPNPMPPP
Nbread()  drink()	PTPPLPPP
Nbread()  egg()	PWNPKPPP
Nbread()  fat()	PUPPKPPP
Nbread()  food2	PMUPNPPP
Nbread()  fruit()	OWOPKPPP
Nbread()  measure	TOOPTQJP
Nbread()  nut(-	PVNPLPPP
Nbread()  sandwich()	OMOPUPPP
Nbread()  sauce()	PVPPKPPP
Nbread()  spice()	PNWPLPPP
Nbread()  unknown3	XRNPHPPP
Nbread()  vegetable()	PVMPMPPP
Nbread()  vegetable(-	PROPNPPP
Nbread() and a	NPPPPSPP
Nbread() comma bread()	RLWPKPPP
Nbread() comma bread(-	PLNPVPPP
Nbread() comma detail	PONPSPPP
Nbread() comma measure	MPNPXNQO
Nbread() comma unknown1	TPPPMPPP
Nbread() with detail	QTLPOPPP
Nbread() with sugar()	MXKPOPPP
Nbread-)  #01	PPPPPIWP
Nbread-)  #02	OPPPOG[P
Nbread-)  cafe()	SRPPLPPP
Nbread-)  cafe(-	PYLPLPPP
Nbread-)  chatter	WPPPJPPP
Nbread-)  detail	QVMPLPPP
Nbread-)  dish()	PSQPMPPP
Nbread-)  dish(-	PVOPKPPP
Nbread-)  unknown3	JYPPNPPP
Nbread-) comma chatter	KPVPOPPP
Nbread-) with detail	PPKPUPPP
Nbread-) with fruit()	RLMPUPPP
Nbread-) with sugar()	PVLPOPPP
Nbread--  bread-)	POWPKPPP
Ncafe()  #02	OPPPRVJP
Ncafe()  #05	VPNPMPOP
Ncafe()  #w2	OPVPQNNP
Ncafe()  alcohol()	PPMPSPPP
Ncafe()  bean()	RNMPSPPP
Ncafe()  cafe()	PIMPZPPP
Ncafe()  cafe(-	PKOPWPPP
Ncafe()  chatter	RQQPLPPP
Ncafe()  detail	PMVQLPPP
Ncafe()  food1	WPPPJPPP
Ncafe()  food2	PNMPUPPP
Ncafe()  fruit()	LSLPUPPP
Ncafe()  measure	PPSPJMWP
Ncafe()  unknown1	VPOPKPPP
Ncafe()  unknown3	TNMROPPP
Ncafe() comma cafe()	PJVPPPPP
Ncafe() comma chatter	SPOPOPPP
Ncafe() with detail	MOYPLPPP
Ncafe() with food2	XLNPNPPP
Ncafe() with milk()	NZLPMPPP
Ncafe() with sugar()	NXPPJPPP
Ncafe() with unknown3	UMOPOPPP
Ncafe-)  #02	PPRPTPJP
Ncafe-)  #03	VPPPOPKP
Ncafe-)  #04	MPUPOOPP
Ncafe-)  #unit	OPXPOKPO
Ncafe-)  #w0	UPOPPQLP
Ncafe-)  bread()	PUOPLPPP
Ncafe-)  cafe()	PKRPSPPP
Ncafe-)  cafe(-	PKOPVPPP
Ncafe-)  detail	IM_PMPOP
Ncafe-)  fruit()	OUPPLPPP
Ncafe-)  measure	PPPPJOXP
Ncafe-)  sauce()	PSQPLPPP
Ncafe-)  seller	WMOPMPPP
Ncafe-)  sweet(-	PMWPLPPP
Ncafe-) and a	XPPPPHPP
Ncafe-) comma cafe(-	PIXPOPPP
Ncafe-) comma chatter	UPNPMPPP
Ncafe-) comma detail	MNLPZPPP
Ncafe-) comma unknown1	VPPPKPPP
Ncafe-) with drink()	PNTPNPPP
Ncafe-) with fruit()	OKVPPPPP
Ncafe-) with sauce(-	PWMPNPPP
Ncafe--  cafe-)	OONPTPPP
Ncereal()  #unit	PPPPPKUP
Ncereal()  cafe()	NKOPXPPP
Ncereal()  chatter	VPSPHPPP
Ncereal()  detail	SRQPKPPP
Ncereal()  fruit()	PSRPLPPP
Ncereal()  milk()	PTMPOPPP
Ncereal()  milk(-	PUOPMPPP
Ncereal()  sweet(-	PNMPVPPP
Ncereal() comma cereal(-	PJWPPPPP
Ncereal() comma detail	TPQPKPPP
Ncereal() with detail	OOSPOPPP
Ncereal() with food3	NVLPPPPP
Ncereal() with fruit()	PVKPOPPP
Ncereal() with milk()	OWMPNPPP
Ncereal() with milk(-	PTKPQPPP
Ncereal() with unknown2	MOTPPPPP
Ncereal-)  #unit	PPPPPIWP
Ncereal-)  measure	OPPPUNNP
Ncereal-)  milk()	PTOPMPPP
Ncereal-)  milk(-	PUNPMPPP
Ncereal-) with detail	OWNPLPPP
Ncereal-) with milk()	OULPOPPP
Ncereal-) with milk(-	PWKPOPPP
Nchatter  #04	MOOPSPSO
Nchatter  #exact	NOPPPTPP
Nchatter  #unit	NNOOPUOR
Nchatter  #w1size	MOPPPWNP
Nchatter  #w5	VNPPPNOO
Nchatter  bean()	OMVOQPPP
Nchatter  bean(-	NNUPPPPP
Nchatter  cafe(-	KSNOUPOP
Nchatter  chatter	NONPZONO
Nchatter  cheese()	LTPPROOP
Nchatter  cured()	QQNQOPPP
Nchatter  detail	MNONZOOO
Nchatter  dish()	NTOPPPPP
Nchatter  dish(-	PTOOOPPP
Nchatter  fat()	RLPNTPPP
Nchatter  figure	PNOOUOOO
Nchatter  food2	PPPPTOOO
Nchatter  grain()	LSTNPNQP
Nchatter  grain(-	OMUPPPPP
Nchatter  milk()	SOSNLPPP
Nchatter  other()	PMVPMPPP
Nchatter  potato()	OLQNUQPP
Nchatter  potato(-	TGRPSPPP
Nchatter  sandwich(-	QNTOOPPP
Nchatter  sauce()	SNNRPPPP
Nchatter  sauce(-	TIROSPPP
Nchatter  seller	WOOOOOOO
Nchatter  soup()	IVNTOPPP
Nchatter  sugar()	SQJRPPPP
Nchatter  sweet()	URNOMPPP
Nchatter  unknown1	PNPOUOOO
Nchatter  unknown2	MNSOUOOO
Nchatter colon detail	NTRPMPPP
Nchatter comma #01	OPPPPLUP
Nchatter comma #02	SOPPPMRP
Nchatter comma #unit	OOPPPOUN
Nchatter comma chatter	WONOOOOO
Nchatter comma fish()	LTQPPPPP
Nchatter comma food3	JURPOPPP
Nchatter comma grain()	KVPOOSOO
Nchatter comma sauce()	PKVPPPPP
Nchatter stop food3	YNLOOPOP
Nchatter stop sweet()	SKPPSPPP
Nchatter with bread()	LPUPOPPP
Nchatter with dish()	NVMPPPPP
Nchatter with egg()	SMOPQPPP
Nchatter with egg(-	PTMPPPPP
Nchatter with fat(-	OSOPPPPP
Nchatter with food2	MSSONOPP
Nchatter with grain(-	PJVPPPPP
Nchatter with measure	UONPPPOP
Nchatter with meat(-	ONLPWPPP
Nchatter with milk()	PLUPPPPP
Nchatter with potato(-	PJVPPPPP
Nchatter with sandwich()	UOLPPPPP
Nchatter with sauce(-	PLUOQPPP
Nchatter with soup(-	OXJPPPPP
Nchatter with sugar(-	OMUPOPPP
Nchatter with sweet()	OQVOMOOO
Ncheese()  #w0	RPOPOMUN
Ncheese()  aunit	PPPPPMTP
Ncheese()  dish()	PJNPXPPP
Ncheese()  egg(-	PKNPWPPP
Ncheese()  food3	MOKPZPPP
Ncheese()  fruit()	PUKPPPPP
Ncheese()  sauce()	PPWPKPPP
Ncheese()  unknown3	LOPPUPPP
Ncheese() and detail	TPMPPPPP
Ncheese() and dish(-	PLPPTPPP
Ncheese() and vegetable(-	PLQPSPPP
Ncheese() comma #w0	PPPPPPKW
Ncheese() comma chatter	NPUPNPPP
Ncheese() comma cheese()	PMWPLPPP
Ncheese() comma detail	OOWPLPPP
Ncheese() comma vegetable()	PUJPRPPP
Ncheese() with a	IPPPTSPP
Ncheese() with vegetable(-	PULPPPPP
Ncheese(-  cheese-)	POJPYPPP
Ncheese-)  chatter	TPPPMPPP
Ncheese-)  cheese(-	PJQPUPPP
Ncheese-)  vegetable()	PVOPKPPP
Ncured()  #02	PPPPPMTP
Ncured()  #exact	PPPPOKWO
Ncured()  bread(-	PJPPVPPP
Ncured()  cured()	OTPPMPPP
Ncured()  detail	KVOPOPPP
Ncured()  dish()	PJOPWPPP
Ncured()  egg(-	PLPPTPPP
Ncured()  food2	QRRPLPPP
Ncured()  food3	ORVPJPPP
Ncured()  sauce()	RKRORPPP
Ncured() and unknown3	NNPPUPPP
Ncured() with fruit()	PULPPPPP
Ncured() with measure	LPUPOPPP
Ncured(-  cured-)	ONNPVPPP
Ncured-)  dish(-	PJNPXPPP
Ncured-)  egg()	PSQPMPPP
Ncured-)  vegetable()	PUMPMPPP
Ncured-) comma detail	PPWPJPPP
Ncured-) comma unknown2	JPVPPPPP
Ndetail  #05	NOOPPPPU
Ndetail  #unit	QRQPOMRO
Ndetail  #w0	LOUPPQQN
Ndetail  a	MOPPQQSP
Ndetail  aunit	NOPPPMWO
Ndetail  bean()	OPJPWPPP
Ndetail  bean(-	PTLPQPPP
Ndetail  bread()	OUNOOPPP
Ndetail  bread(-	MVMOQPPP
Ndetail  cafe()	OMOPUPPP
Ndetail  cafe(-	ONQPRPPP
Ndetail  chatter	OQOPSPPP
Ndetail  cheese()	NQLOVPPP
Ndetail  detail	IQMPZPOO
Ndetail  dish()	NRPPQPPP
Ndetail  drink()	YMLPNPPP
Ndetail  drink(-	PLPPUPPP
Ndetail  egg()	LSQNRPPP
Ndetail  fat()	PUNPNPPP
Ndetail  fish()	TOIPVPPP
Ndetail  fish(-	OTLPRPPP
Ndetail  food1	MOOPWPOP
Ndetail  food2	ITJO\\OOP
Ndetail  food3	JSLPXPOP
Ndetail  fruit()	LLMO\\PPP
Ndetail  grain()	NKSOUQPP
Ndetail  grain(-	OOPPRPPP
Ndetail  measure	OPMOSNTO
Ndetail  meat()	ROJOWPPP
Ndetail  meat(-	OSIPVPPP
Ndetail  milk()	OVMPOPPP
Ndetail  nut()	QPGPYPPP
Ndetail  potato()	QLPPSPPP
Ndetail  sauce()	NTMNSPPP
Ndetail  sauce(-	SMKOWPPP
Ndetail  snack()	OLMPXPPP
Ndetail  snack(-	PMMPVPPP
Ndetail  soup()	MTQPNPPP
Ndetail  soup(-	OKQPUPPP
Ndetail  sugar(-	PQUPKPPP
Ndetail  sweet()	IXNPRPPP
Ndetail  unknown3	KMQOXPPP
Ndetail  vegetable()	MODOaPPP
Ndetail  vegetable(-	OHNP\\PPP
Ndetail  yogurt(-	TKPPQPPP
Ndetail and chatter	KPRPSPPP
Ndetail and detail	NNMOYPPP
Ndetail and food2	OPOPSPPP
Ndetail colon detail	NPJPYPPP
Ndetail colon dish(-	TKQPPPPP
Ndetail colon food3	OPMPUPPP
Ndetail comma #exact	LPPPPQVM
Ndetail comma chatter	OOOOUPPP
Ndetail comma detail	OPLPWOOO
Ndetail comma measure	MPRPVNPO
Ndetail comma sweet()	WJPPPPPP
Ndetail comma vegetable()	PTIPSPPP
Ndetail stop #exact	OPPPPOTN
Ndetail stop milk()	PLPPUPPP
Ndetail with chatter	VPLPOPPP
Ndetail with cheese()	OQLPSPPP
Ndetail with fat()	OPJPXPPP
Ndetail with food3	NOUPOPPP
Ndetail with grain(-	PLUPPPPP
Ndetail with milk()	OOVPMPPP
Ndetail with unknown3	JOWPPPPP
Ndetail with yogurt()	PKWPOPPP
Ndish()  #02	NPPPSKTP
Ndish()  #03	NPPPNNWP
Ndish()  #05	VPPPMPNP
Ndish()  #exact	RPPPPKUP
Ndish()  #w0	QPVPNKOP
Ndish()  #w1	KPPPOPWP
Ndish()  bean(-	PLWPMPPP
Ndish()  cafe()	PWPPIPPP
Ndish()  chatter	WOQPJPPP
Ndish()  cheese()	PMVPMPPP
Ndish()  cured()	PSSPJPPP
Ndish()  detail	YTLREPPP
Ndish()  dish()	UQSPGPPP
Ndish()  egg()	PTRPJPPP
Ndish()  fish()	NMYPLPPP
Ndish()  food2	URQPIPPP
Ndish()  fruit()	PVPPJPPP
Ndish()  grain()	TQTPHPPP
Ndish()  measure	TPOPGPVO
Ndish()  meat()	PRVPIPPP
Ndish()  sauce(-	PWNPKPPP
Ndish()  soup()	O_NPDPPP
Ndish()  spice()	PWMPMPPP
Ndish()  unknown2	WPOPKPPP
Ndish()  unknown3	[NPQGPPP
Ndish()  vegetable()	QVRPGPPP
Ndish()  yogurt()	PUPPKPPP
Ndish() and detail	NVOPMPPP
Ndish() and grain()	PTPPLPPP
Ndish() and soup(-	PUPPKPPP
Ndish() colon detail	VONPMPPP
Ndish() comma chatter	TPNPOPPP
Ndish() comma dish(-	UQJPPPPP
Ndish() comma energy	PPPPOOUM
Ndish() comma food1	XOOPKPPP
Ndish() comma food3	WOLPNPPP
Ndish() comma grain()	OLSPRPPP
Ndish() comma snack(-	PNSPPPPP
Ndish() comma unknown1	KPPPUPPP
Ndish() comma unknown2	UOMPPPPP
Ndish() comma unknown3	TJSPOPPP
Ndish() with a	LPPPOUPP
Ndish() with bean()	OKUPQPPP
Ndish() with chatter	WOMPNPPP
Ndish() with dish()	TNOPOPPP
Ndish() with dish(-	PJVPQPPP
Ndish() with fish()	OJZPNPPP
Ndish() with fish(-	PMUPOPPP
Ndish() with fruit()	WNLPPPPP
Ndish() with nut()	PIWPPPPP
Ndish() with nut(-	PUKPPPPP
Ndish() with sauce(-	OTOONPPP
Ndish() with sweet()	OIXPOPPP
Ndish() with unknown3	MTQPOPPP
Ndish() with vegetable()	OLVPOPPP
Ndish(-  dish--	TNMOUOOO
Ndish(- and dish-)	OOTPOOPP
Ndish(- with dish-)	NKOPZPOP
Ndish(- with dish--	OOLOZOOO
Ndish-)  #04	TPOPMPPP
Ndish-)  #w0	POTPOLOT
Ndish-)  bread()	OPNPTPPP
Ndish-)  cafe()	PTOPMPPP
Ndish-)  chatter	VTOPHPOP
Ndish-)  cheese()	PPVPJPPP
Ndish-)  detail	VNOQLPPP
Ndish-)  dish(-	SNUPJPPP
Ndish-)  food2	[ORPFPPP
Ndish-)  food3	VRQPHPPP
Ndish-)  fruit()	RULPNPPP
Ndish-)  meat()	ONWPMPPP
Ndish-)  meat(-	PMTPPPPP
Ndish-)  sandwich()	OMPPUPPP
Ndish-)  sauce()	QTSPHPPP
Ndish-)  soup()	PKOPVPPP
Ndish-)  sweet()	OMVPNPPP
Ndish-)  unknown1	YOLPMPPP
Ndish-)  unknown2	ZNNPJPPP
Ndish-)  unknown3	]LPPIPPP
Ndish-)  vegetable()	QQQPMPPP
Ndish-)  vegetable(-	PSPPMPPP
Ndish-)  yogurt()	PUNPMPPP
Ndish-) and a	LPPPOVPP
Ndish-) and bread()	PRPPOPPP
Ndish-) and detail	SUMPLPPP
Ndish-) and dish(-	PTPPLPPP
Ndish-) and soup(-	PVPPJPPP
Ndish-) colon #02	NPOPPWMP
Ndish-) colon detail	MOZPLPPP
Ndish-) colon food3	POTPMPPP
Ndish-) colon measure	VPQPNMOP
Ndish-) comma #unit	ROPPPNQQ
Ndish-) comma a	OPPPOLVP
Ndish-) comma aunit	OPPPPNUP
Ndish-) comma chatter	ZOMPKPPP
Ndish-) comma cheese()	PNNPTPPP
Ndish-) comma dish(-	PMUPOPPP
Ndish-) comma food2	TORPKPPP
Ndish-) comma measure	NPPPRNOS
Ndish-) comma sauce()	XLOPMPPP
Ndish-) comma unknown2	XPJPOPPP
Ndish-) line grain()	PKUPPPPP
Ndish-) stop vegetable()	OLUPPPPP
Ndish-) with #unit	MPPPPWMP
Ndish-) with bean()	PKTPRPPP
Ndish-) with chatter	XNLPPPPP
Ndish-) with fish()	PLRPSPPP
Ndish-) with food2	MUTPKPPP
Ndish-) with fruit()	SJQPQPPP
Ndish-) with measure	SPPPMQPP
Ndish-) with meat()	OOVPNPPP
Ndish-) with nut(-	PKUPPPPP
Ndish-) with soup()	PLUPPPPP
Ndish-) with spice()	RSLPPPPP
Ndish-) with vegetable()	OSPPNPPP
Ndish-) with vegetable(-	PTMPOPPP
Ndish--  dish--	OWNPNPOP
Ndrink()  drink(-	PKOPVPPP
Ndrink()  food1	OPVPLPPP
Ndrink()  food2	OOMPUPPP
Ndrink()  fruit()	PKTPQPPP
Ndrink()  meat()	PKPPVPPP
Ndrink()  nut()	PNVPLPPP
Ndrink()  snack()	PLPPTPPP
Ndrink()  unknown3	KNRPTPPP
Ndrink() and a	UPPPPLPP
Ndrink-)  #02	PPPPTPLP
Ndrink-)  drink()	PLQPTPPP
Ndrink-)  food2	NPMPVPPP
Ndrink-)  sweet()	OSSPKPPP
Ndrink-)  vegetable()	TKTPMPPP
Ndrink-) and a	UPPPPLPP
Ndrink-) comma drink()	PMUPNPPP
Ndrink-) comma unknown2	VPKPOPPP
Negg()  #01	PPPPPKVP
Negg()  #exact	SPPPPUHP
Negg()  #w0	OPOPUPMP
Negg()  bread()	OLNPWPPP
Negg()  cafe(-	PVOPJPPP
Negg()  detail	NMTPRPPP
Negg()  food2	UOOPMPPP
Negg()  grain()	PNUPMPPP
Negg()  meat()	SQUPGPPP
Negg-)  detail	TQMPOPPP
Negg-)  food3	VMNPNPPP
Negg-)  vegetable()	PVQPJPPP
Negg-) and detail	QKSPRPPP
Negg-) with sauce(-	POLPVPPP
Negg-) with vegetable()	QTMPOPPP
Nenergy  #exact	UPPPPKPP
Nenergy  aunit	TPPPPPMP
Nenergy  dish(-	VKPPOPPP
Nenergy  sweet()	MTLPRPPP
Nenergy  unknown3	ULPPPPPP
Nenergy line food3	UMOPOPPP
Nfat()  #unit	PPPPPMTP
Nfat()  food2	TRSPHPPP
Nfat()  measure	OPPPSSLP
Nfat()  nut()	PMOPTPPP
Nfat()  sugar(-	PUNPMPPP
Nfat()  unknown2	UPPPKPPP
Nfat() comma detail	PPVPKPPP
Nfat-)  measure	PTPPKPRP
Nfigure  chatter	LPROUPPP
Nfigure  figure	JWPPPPPP
Nfigure  food3	ZLMOOPPP
Nfigure  measure	JPPPPSSP
Nfigure  unknown1	LOPPVPPP
Nfigure  unknown3	SMNOUOPP
Nfish()  #exact	OPPPONUO
Nfish()  bean()	OURPKPPP
Nfish()  detail	TPUNJPPP
Nfish()  dish()	PLKPYPPP
Nfish()  dish(-	PKOPVPPP
Nfish()  fish()	OPVPKPPP
Nfish()  food2	QQMPRPPP
Nfish()  grain()	PUQPKPPP
Nfish()  measure	OPOPZLMP
Nfish()  meat()	OOUPMPPP
Nfish()  potato()	PUMPNPPP
Nfish()  soup()	PRJPUPPP
Nfish()  soup(-	PMNPUPPP
Nfish()  unknown2	LPOPUPPP
Nfish()  unknown3	LOOPVPPP
Nfish() and unknown3	NNUPPPPP
Nfish() and vegetable()	PJQPVPPP
Nfish() and vegetable(-	PUNPMPPP
Nfish() comma detail	IQXPNPPP
Nfish() with bread()	OONPTPPP
Nfish() with fruit()	OPNPTPPP
Nfish() with grain()	OUMPOPPP
Nfish() with grain(-	PMOPTPPP
Nfish() with spice()	POLPUPPP
Nfish() with unknown3	LOVPPPPP
Nfish() with vegetable()	NVMPOPPP
Nfish(-  fish-)	OLQPUPPP
Nfish-)  #02	OPPPONTP
Nfish-)  #03	OPPPONTP
Nfish-)  detail	UQMPMPPP
Nfish-)  dish(-	PVMPMPPP
Nfish-)  grain()	PROPOPPP
Nfish-)  potato()	PVPPKPPP
Nfish-)  vegetable()	PVOPKPPP
Nfish-) comma fish()	PLUPOPPP
Nfish-) comma snack()	PKUPPPPP
Nfish-- with fish-)	OMMPWPPP
Nfood1  chatter	LOOPWPPP
Nfood1  cheese()	QPKPUPPP
Nfood1  detail	OLMPYPPP
Nfood1  fruit()	LSLPVPPP
Nfood1  measure	TOPPRKQP
Nfood1  unknown2	KPOPWPPP
Nfood1  unknown3	MQOPUPOP
Nfood1  vegetable()	WKNORPPP
Nfood2  #exact	PPPPOLUP
Nfood2  #unit	ROOPQKWM
Nfood2  alcohol(-	SJPPSPPP
Nfood2  bread(-	PVPPKPPP
Nfood2  dish()	PQVPJPPP
Nfood2  food2	LPMOZPOO
Nfood2  food3	NQOOTPPP
Nfood2  fruit()	QMQPQPPP
Nfood2  measure	PQNPWMNO
Nfood2  milk()	PNMPUPPP
Nfood2  sauce()	PSVPHPPP
Nfood2  sweet()	NQNPUPPP
Nfood2  sweet(-	PMPPSPPP
Nfood2  unknown2	MOOPVPPP
Nfood2  unknown3	IQQOUPPP
Nfood2 and detail	MMPPVPPP
Nfood2 and drink()	PLOPUPPP
Nfood2 and food2	OMSPRPPP
Nfood2 and vegetable()	PKPPUPPP
Nfood2 colon food2	POMPTPPP
Nfood2 comma #02	SPPPPJSP
Nfood2 comma #unit	PPPPPPVJ
Nfood2 comma food1	IORPVPPP
Nfood2 comma food2	RNLPUOPP
Nfood2 comma food3	NOOPUPPP
Nfood2 comma unknown2	KRTPPPPP
Nfood2 comma vegetable()	PKPPVPPP
Nfood2 with cheese()	PONPTPPP
Nfood2 with detail	NWNPNPPP
Nfood2 with food2	POOPTPPP
Nfood2 with unknown2	LOSPRPPP
Nfood3  #01	QPPPRSJP
Nfood3  #02	OPSPTMMP
Nfood3  #unit	TOSPOISO
Nfood3  #w2	POPPVMOP
Nfood3  cafe(-	PKPPWPPP
Nfood3  cured()	SKPRPPPP
Nfood3  detail	RLMOVPPP
Nfood3  dish()	VJOPRPPP
Nfood3  dish(-	OMSPQPPP
Nfood3  fat()	PTQPKPPP
Nfood3  food2	QNKOWPPP
Nfood3  food3	POKOYOOO
Nfood3  fruit()	RQKPRPPP
Nfood3  measure	NPQPTRLO
Nfood3  milk(-	PLNPVPPP
Nfood3  nut()	QNYPHPPP
Nfood3  potato()	PQLPSPPP
Nfood3  unknown3	KJNP^PPP
Nfood3  vegetable()	ORSPMPPP
Nfood3  vegetable(-	PSMPPPPP
Nfood3 colon #01	OPPPWKOP
Nfood3 colon food3	OOLPVPPP
Nfood3 comma food2	OOMPVPPP
Nfood3 comma fruit()	PKRPSPPP
Nfood3 comma meat()	POUPLPPP
Nfood3 with drink(-	PJVPPPPP
Nfood3 with fruit()	PKVPOPPP
Nfruit()  #01size	PPPPNNUP
Nfruit()  #02	TPPPMMQP
Nfruit()  #03	MPPPNUPP
Nfruit()  #exact	LPOPNVUM
Nfruit()  alcohol()	TJMPVPPP
Nfruit()  alcohol(-	PIPPWPPP
Nfruit()  bread()	PKOPWPPP
Nfruit()  cheese()	PRPPMPPP
Nfruit()  cheese(-	PUOPLPPP
Nfruit()  detail	XQJPMPPP
Nfruit()  dish()	PJPPVPPP
Nfruit()  drink()	PKIP\\PPP
Nfruit()  figure	VOPPLPPP
Nfruit()  food1	WPOPJPPP
Nfruit()  food3	NSKPUPPP
Nfruit()  fruit()	OPOPRPPP
Nfruit()  measure	OPRPSPKQ
Nfruit()  nut(-	PWMPLPPP
Nfruit()  sauce()	PMGP]PPP
Nfruit()  shake(-	PMPPTPPP
Nfruit()  snack()	PUOPLPPP
Nfruit()  snack(-	PVLPNPPP
Nfruit()  spice()	PMNPUPPP
Nfruit()  sugar()	PPLPVPPP
Nfruit()  sugar(-	PUOPMPPP
Nfruit()  sweet()	OOKPXPPP
Nfruit()  unknown3	OOMPVPPP
Nfruit() and chatter	TOPPMPPP
Nfruit() and drink(-	PKPPUPPP
Nfruit() and fruit()	QKPPUPPP
Nfruit() and fruit(-	PJNPYPPP
Nfruit() and spice()	QNLPVPPP
Nfruit() and sweet()	PKRPTPPP
Nfruit() colon #01	MPPPONWP
Nfruit() comma a	WPPPPJPP
Nfruit() comma chatter	[PJPMPPP
Nfruit() comma detail	WOQPIPPP
Nfruit() comma food1	XOOPJPPP
Nfruit() comma food2	SQUPIPPP
Nfruit() comma food3	OONPUPPP
Nfruit() comma fruit()	UQKPOPPP
Nfruit() comma measure	ROMPOQVL
Nfruit() comma unknown1	TPPPMPPP
Nfruit() comma unknown2	WPKPOPPP
Nfruit() comma unknown3	SITPPPPP
Nfruit() with chatter	RPRPMPPP
Nfruit() with food2	OTNPOPPP
Nfruit() with fruit()	UQKPOPPP
Nfruit(-  fruit-)	MNNPXPPP
Nfruit-)  drink(-	PWOPKPPP
Nfruit-)  fruit()	PITPRPPP
Nfruit-)  sugar()	PJNPXPPP
Nfruit-)  sweet()	OLOPWPPP
Nfruit-) and drink(-	PJOPWPPP
Nfruit-) and fruit()	PJOPXPPP
Nfruit-) and fruit(-	PJOPYPPP
Nfruit-) and sweet(-	PLOPVPPP
Nfruit-) comma detail	OPUPLPPP
Nfruit-) with drink()	POUPLPPP
Nfruit-) with sugar()	OQJPUPPP
Ngrain()  #exact	RPPPONMT
Ngrain()  #w0	OPRPSKUL
Ngrain()  #w1	NPPPPRMT
Ngrain()  alcohol()	POLPUPPP
Ngrain()  bean()	PUOPLPPP
Ngrain()  bread()	POKPWPPP
Ngrain()  chatter	ZOQPGPPP
Ngrain()  detail	RSSPIPPP
Ngrain()  dish(-	RVMPLPPP
Ngrain()  fish()	PSRPKPPP
Ngrain()  food1	UQQPJPPP
Ngrain()  food3	QTPPKPPP
Ngrain()  grain()	POIPWQOP
Ngrain()  milk()	PKMPXPPP
Ngrain()  sauce()	PVTPFPPP
Ngrain()  sauce(-	PSOPNPPP
Ngrain()  soup()	OOUPMPPP
Ngrain()  soup(-	PTPPLPPP
Ngrain()  vegetable()	OXNPKPPP
Ngrain() and vegetable(-	PUOPLPPP
Ngrain() comma sauce()	PVJPPPPP
Ngrain() stop measure	PPOPPOLW
Ngrain() with fish()	PUKPPPPP
Ngrain() with fruit()	PKPPUPPP
Ngrain() with sweet()	UNNPOPPP
Ngrain() with vegetable(-	PKWPOPPP
Ngrain(-  grain-)	QPKPUOPP
Ngrain-)  #01	PPPPPKUP
Ngrain-)  #unit	PPPPPLWN
Ngrain-)  cured()	PNLPVPPP
Ngrain-)  detail	NXMPNPPP
Ngrain-)  meat()	PVKPOPPP
Ngrain-) comma #unit	PPPPPPJV
Ngrain-) with sauce(-	PLNPWPPP
Ngrain-) with vegetable()	PNKPWPPP
Nmeasure  #03	NPPPWOMP
Nmeasure  #w1	TPPPPNOP
Nmeasure  bread()	KSNRQPPP
Nmeasure  cafe()	QJSPSPPP
Nmeasure  cereal()	PPLPTPPP
Nmeasure  cured()	OOSPPPPP
Nmeasure  dish(-	NMVPOPPP
Nmeasure  drink()	PUMPNPPP
Nmeasure  egg()	PQKPTPPP
Nmeasure  food2	NOVOOPOP
Nmeasure  food3	KYNPOPPP
Nmeasure  fruit()	PNOPTPPP
Nmeasure  grain()	NKOOQRSS
Nmeasure  measure	PONONORS
Nmeasure  meat(-	PPTPLPPP
Nmeasure  nut()	NURPLPPP
Nmeasure  snack()	PSSPJPPP
Nmeasure  snack(-	PSSPLPPP
Nmeasure  spice()	PSTPIPPP
Nmeasure  unknown3	MPMPWPPP
Nmeasure comma food2	OPUPMPPP
Nmeasure with cheese()	PKVPOPPP
Nmeasure with spice()	PKVPPPPP
Nmeat()  #05	NPPPNPTP
Nmeat()  #exact	OPPPOKXO
Nmeat()  bean(-	PIPPWPPP
Nmeat()  cafe(-	PVMPMPPP
Nmeat()  detail	MORQQPPP
Nmeat()  dish()	QKJPZPPP
Nmeat()  egg(-	PNQPQPPP
Nmeat()  fish()	PPVPKPPP
Nmeat()  grain()	PVQPJPPP
Nmeat()  grain(-	PVSPHPPP
Nmeat()  meat()	PNMPUPPP
Nmeat()  potato()	PWPPIPPP
Nmeat()  sandwich()	PMOPTPPP
Nmeat()  soup()	PKMPYPPP
Nmeat()  soup(-	PMOPTPPP
Nmeat()  unknown2	KPOPWPPP
Nmeat()  unknown3	LOUOQPPP
Nmeat()  vegetable()	PQRPNPPP
Nmeat() and chatter	VOLPOPPP
Nmeat() and cheese()	PLOPUPPP
Nmeat() and dish(-	PKRPTPPP
Nmeat() and food2	LNTOUOPP
Nmeat() and meat()	PNKPWPPP
Nmeat() and vegetable(-	PWMPMPPP
Nmeat() comma detail	NOJRXPPP
Nmeat() comma food3	OPXPJPPP
Nmeat() comma measure	UONPNSNO
Nmeat() comma vegetable()	OJTPSPPP
Nmeat() with food3	NMVPPPPP
Nmeat() with vegetable()	OUJPRPPP
Nmeat(-  meat-)	OQMPTPPP
Nmeat-)  #01	PPPPOJWP
Nmeat-)  #02	PPPPOF\\P
Nmeat-)  #exact	OPPPOLXO
Nmeat-)  #unit	PPPPPLUP
Nmeat-)  #w0	PPPPOOVL
Nmeat-)  detail	RPXPGPPP
Nmeat-)  dish(-	PJNPWPPP
Nmeat-)  food1	KROPTPPP
Nmeat-)  food2	MNOPVPPP
Nmeat-)  meat()	POLPUPPP
Nmeat-)  potato(-	PUNPMPPP
Nmeat-)  sandwich()	PNNPUPPP
Nmeat-)  unknown2	SROPMPPP
Nmeat-)  vegetable()	PYNPJPPP
Nmeat-)  vegetable(-	PWOPKPPP
Nmeat-) comma #w2	OPPPONUP
Nmeat-) comma chatter	LPVPOPPP
Nmeat-) comma detail	OOTOOPPP
Nmeat-) comma unknown1	UPPPLPPP
Nmeat-) comma vegetable()	PSQPLPPP
Nmeat-) with food2	ONUPNPPP
Nmeat-) with potato()	PTMPPPPP
Nmeat-) with vegetable()	ORPPOPPP
Nmeat-) with vegetable(-	PTLPPPPP
Nmilk()  chatter	UPPPKPPP
Nmilk()  fruit()	PTRPKPPP
Nmilk()  sugar()	PQSPMPPP
Nmilk() comma detail	PPTPNPPP
Nmilk-)  cafe()	PKOPWPPP
Nmilk-)  fruit()	PUOPMPPP
Nmilk-)  sugar()	PXMPKPPP
Nmilk-) and sugar(-	PVJPPPPP
Nmilk-) colon detail	OOLPWPPP
Nmilk-) comma measure	NPMPVPOP
Nnut()  dish()	PMLPWPPP
Nnut()  dish(-	PNMPUPPP
Nnut()  food1	VPPPKPPP
Nnut()  food2	OOKPWPPP
Nnut()  fruit()	ORTPKPPP
Nnut()  sauce()	PPHPXPPP
Nnut()  sauce(-	OMOPVPPP
Nnut()  spice(-	POUPLPPP
Nnut()  sweet()	ONJPYPPP
Nnut()  sweet(-	PMQPRPPP
Nnut()  unknown1	WPPPJPPP
Nnut() comma chatter	LPSPRPPP
Nnut() comma nut(-	PLTPPPPP
Nnut(-  nut-)	RNKPWPPP
Nnut-)  bread()	PLPPTPPP
Nnut-)  cafe(-	PTPPLPPP
Nnut-)  food2	NPMPVPPP
Nnut-)  nut()	PMVPNPPP
Nnut-)  unknown3	LTSPMPPP
Nnut-) comma detail	OPJPVPPP
Npotato()  #exact	PPPPPLTP
Npotato()  chatter	VPOPLPPP
Npotato()  energy	PPPPPPJV
Npotato()  food3	PUQPJPPP
Npotato()  sauce()	PVNPMPPP
Npotato()  soup(-	PKPPUPPP
Npotato()  sweet()	PPKPUPPP
Npotato()  unknown3	QUOPKPPP
Npotato()  vegetable()	PSQPLPPP
Npotato() line dish()	PSMPPPPP
Npotato-)  chatter	PSOPNPPP
Npotato-)  dish(-	PXMPKPPP
Npotato-)  sauce(-	PROPOPPP
Npotato-) comma chatter	KPMPXPPP
Npotato-) comma detail	SPIPUPPP
Npowder()  detail	NNOPVPPP
Nsandwich()  bread()	PMJPYPPP
Nsandwich()  bread(-	PNUPMPPP
Nsandwich()  cafe()	PTPPMPPP
Nsandwich()  chatter	PORPOPPP
Nsandwich()  cured(-	PMVPMPPP
Nsandwich()  detail	WPOPJPPP
Nsandwich()  measure	RPQPJUNP
Nsandwich()  meat()	PSQPLPPP
Nsandwich()  potato(-	PVOPLPPP
Nsandwich()  unknown2	TPOPNPPP
Nsandwich() comma food2	NSLPTPPP
Nsandwich() comma potato(-	PNRPPPPP
Nsandwich() with bean(-	PKUPPPPP
Nsandwich() with bread()	PPSPNPPP
Nsandwich() with bread(-	POLPUPPP
Nsandwich() with cured()	PNTPOPPP
Nsandwich() with detail	QOLPUPPP
Nsandwich() with dish(-	PLTPPPPP
Nsandwich() with food2	OQKPVPPP
Nsandwich() with food3	NNUPOPPP
Nsandwich() with meat()	PKVPOPPP
Nsandwich() with vegetable()	SKSPOPPP
Nsandwich-)  bread()	PLNPWPPP
Nsandwich-)  cafe(-	PVPPKPPP
Nsandwich-)  chatter	MOOPVPPP
Nsandwich-)  cured()	PMXPKPPP
Nsandwich-)  egg()	PLUPOPPP
Nsandwich-)  fruit()	OYKPLPPP
Nsandwich-)  measure	RPOPOVJP
Nsandwich-)  meat(-	PMUPNPPP
Nsandwich-)  unknown1	OOUPMPPP
Nsandwich-)  unknown2	UPPPLPPP
Nsandwich-)  unknown3	VPOPLPPP
Nsandwich-) and chatter	TOPPNPPP
Nsandwich-) comma #w0	NPOPOQVM
Nsandwich-) comma chatter	UPMPNPPP
Nsandwich-) comma cheese(-	PLOPVPPP
Nsandwich-) with bread()	POWPJPPP
Nsandwich-) with cured(-	PKVPPPPP
Nsandwich-) with dish()	PMTPPPPP
Nsandwich-) with food3	TLQPPPPP
Nsandwich-) with nut()	PLVPPOPP
Nsandwich-) with sauce()	PHYPPPPP
Nsandwich-) with sweet()	OONPUPPP
Nsandwich-) with vegetable()	PNSPPPPP
Nsandwich-) with vegetable(-	PKUPPPPP
Nsandwich--  sandwich-)	QNLPVPPP
Nsauce()  #01	PPPPPTLP
Nsauce()  #02	QPPPOUKP
Nsauce()  #exact	OPPPOQNS
Nsauce()  chatter	TPPPMPPP
Nsauce()  cheese()	PORPOPPP
Nsauce()  food2	UOOPNPPP
Nsauce()  fruit()	PWNPKPPP
Nsauce()  grain()	PKNPWPPP
Nsauce()  measure	POOPPSLS
Nsauce()  meat()	PREPYPPP
Nsauce()  meat(-	PNMPUPPP
Nsauce()  milk(-	PMVPNPPP
Nsauce()  nut()	ONMPUPPP
Nsauce()  sauce()	OQMPTPPP
Nsauce()  soup()	PPJPVPPP
Nsauce()  spice()	PPVPJPPP
Nsauce()  sweet()	PQMPSPPP
Nsauce()  unknown3	QMMPUPPP
Nsauce()  vegetable(-	PTRPJPPP
Nsauce() and aunit	LPPPPTPP
Nsauce() and sweet()	OKTSPPPP
Nsauce() comma #unit	SPPPPOLR
Nsauce() comma chatter	OPMPTPPP
Nsauce() comma detail	RRJOSPPP
Nsauce() comma sauce(-	PLQPTPPP
Nsauce() with a	MPPPOUPP
Nsauce() with bread()	PRKPSPPP
Nsauce() with dish(-	PRKPSPPP
Nsauce-)  #unit	PPPPPQKU
Nsauce-)  drink()	PTOPMPPP
Nsauce-)  meat()	POLPUPPP
Nsauce-)  vegetable()	PROPPPPP
Nsauce-) and measure	NUOPPOOP
Nsauce-) and sauce(-	PNRPQPPP
Nsauce-) and vegetable()	PLKPYPPP
Nsauce-) comma #unit	PPPPPPJW
Nsauce-) comma chatter	KPSPRPPP
Nsauce-) comma detail	QPSPNPPP
Nsauce-) comma drink()	OVKPPPPP
Nsauce-) with a	UPPPPLPP
Nseller  #03	LPPPMQVP
Nseller  #04	MPPPVOOP
Nseller  #05	MOOPVPOP
Nseller  #unit	NPPPVPMP
Nseller  #w0	MPPPPMVP
Nseller  bread()	PPWPJPPP
Nseller  bread(-	POPPQPPP
Nseller  cafe(-	PLSPQPPP
Nseller  chatter	INPPYPPP
Nseller  cured()	POMPTPPP
Nseller  detail	MKHP\`PPP
Nseller  dish(-	OMNPWPPP
Nseller  food1	KOPPVPPP
Nseller  food2	LNMPZPPP
Nseller  food3	MJPPZPPP
Nseller  measure	JNOP]QKP
Nseller  meat()	NQNPSPPP
Nseller  meat(-	PNLPVPPP
Nseller  sandwich(-	PLOPVPPP
Nseller  sweet()	NOOPUPPP
Nseller  sweet(-	PLRPSPPP
Nseller  unknown1	HPPPZPPP
Nseller  unknown2	KPPPUPPP
Nseller  unknown3	ILOP\\PPP
Nseller  vegetable(-	PKPPUPPP
Nshake()  cafe(-	PNWPKPPP
Nshake()  detail	KPSPRPPP
Nshake()  food2	VPOPKPPP
Nshake()  fruit()	PNUPMPPP
Nshake() with fruit()	PNTPOPPP
Nshake-)  #exact	NPPPVONO
Nshake-)  cafe(-	PJVPPPPP
Nshake-)  food2	RPTPJPPP
Nshake-)  fruit()	NPTPNPPP
Nshake-)  sweet()	OOXPIPPP
Nshake-) comma detail	OPKPWPPP
Nshake-) with measure	QPNPTOOP
Nsnack()  cafe(-	PRPPNPPP
Nsnack()  dish()	OOYPKPPP
Nsnack()  fish()	PVPPJPPP
Nsnack()  food1	NSSPMPPP
Nsnack()  fruit(-	OVPPKPPP
Nsnack()  snack()	PKTPPPPP
Nsnack()  snack(-	PJSPSPPP
Nsnack()  soup(-	PMVPMPPP
Nsnack()  spice()	PLWPMPPP
Nsnack()  sweet()	OSTPLPPP
Nsnack()  unknown3	ITQPQPPP
Nsnack()  yogurt()	PUOPMPPP
Nsnack() and cheese()	OWPPKPPP
Nsnack() and vegetable()	PPPPPPPP
Nsnack() with cheese()	NVMPOPPP
Nsnack-)  chatter	VPOPLPPP
Nsnack-)  drink()	PVNPLPPP
Nsnack-)  measure	POQPKOVP
Nsnack-)  meat()	PMXPKPPP
Nsnack-)  potato()	PMPPTPPP
Nsnack-)  sauce()	RVPPIPPP
Nsnack-)  sauce(-	PKRPSPPP
Nsnack-)  snack(-	PKPPUPPP
Nsnack-) comma detail	PPKPUPPP
Nsnack-) comma spice()	PNNPTPPP
Nsnack-) with nut(-	PULPPPPP
Nsnack-) with sauce()	OWLPNPPP
Nsoup()  #unit	PPPPPVLO
Nsoup()  cafe()	PTPPLPPP
Nsoup()  chatter	XPOPIPPP
Nsoup()  detail	QRVPHPPP
Nsoup()  dish()	PVOPKPPP
Nsoup()  egg(-	PUOPLPPP
Nsoup()  food3	TORPKPPP
Nsoup()  grain()	SSRPJOOP
Nsoup()  measure	PPUPIQQP
Nsoup()  meat()	PQWPHPPP
Nsoup()  soup()	WRMRHPPP
Nsoup()  unknown1	VPOPKPPP
Nsoup()  unknown3	TORTGPPP
Nsoup()  vegetable()	PQVPIPPP
Nsoup() comma soup(-	PIXPPPPP
Nsoup() with detail	SKRPOPPP
Nsoup() with dish(-	PKUPPPPP
Nsoup() with fish()	PGZPOPPP
Nsoup() with vegetable()	PTMPOPPP
Nsoup(-  soup--	OONPUPPP
Nsoup-)  #01	PPPPPXIP
Nsoup-)  #w0	PPMPPVNO
Nsoup-)  bread()	PYNPJPPP
Nsoup-)  chatter	UOTPIPPP
Nsoup-)  dish()	PMVPMPPP
Nsoup-)  dish(-	PPTPLPPP
Nsoup-)  food3	TPOPMPPP
Nsoup-)  measure	QPRPINWP
Nsoup-)  meat(-	PKVPOPPP
Nsoup-)  soup()	NLRPTPPP
Nsoup-)  spice()	NOVPNPPP
Nsoup-)  unknown3	UPQPLPPP
Nsoup-) and aunit	XPPPPHPP
Nsoup-) comma chatter	VPNPLPPP
Nsoup-) with fish(-	PLTPPPPP
Nsoup-) with soup()	LOUPOPPP
Nsoup-) with sweet()	PLTPPPPP
Nsoup-) with vegetable()	OMTPPPPP
Nspice()  bean()	PPKPUPPP
Nspice()  cafe()	NLOPWPPP
Nspice()  cafe(-	PJPPWPPP
Nspice()  cereal()	PNPPRPPP
Nspice()  drink()	PKOPUPPP
Nspice()  grain()	PMNPVPPP
Nspice()  measure	OPKPXOMR
Nspice()  meat()	POEP\\PPP
Nspice()  meat(-	PMNPUPPP
Nspice()  sauce()	PMGP\\PPP
Nspice()  sweet()	PNJPWPPP
Nspice() and food2	TOOPOPPP
Nspice-)  alcohol()	PNMPUPPP
Nspice-) comma detail	OPSPNPPP
Nsugar()  bread()	PIPPWPPP
Nsugar()  cereal()	PMPPTPPP
Nsugar()  detail	NLQTRPPP
Nsugar()  fat()	PLMPWPPP
Nsugar()  food2	OOKPWPPP
Nsugar()  measure	PPQPOMTP
Nsugar()  milk()	PPLPTPPP
Nsugar()  sauce()	PMLPWPPP
Nsugar() and sugar(-	PLNPWPPP
Nsugar() comma drink(-	PKQPTPPP
Nsugar() with a	LPPPWMPP
Nsugar() with sweet()	VONPMPPP
Nsugar-)  #02	PPPPPSNP
Nsugar-)  cafe(-	PJPPVPPP
Nsugar-)  food3	RTLPNPPP
Nsweet()  #01	PPPPPKVP
Nsweet()  #02	TPPPOKRP
Nsweet()  #unit	OPPPOJ[O
Nsweet()  cafe()	PHRPVPPP
Nsweet()  cafe(-	PIMPZPPP
Nsweet()  chatter	VOOPMPPP
Nsweet()  detail	UONPOPPP
Nsweet()  egg(-	PNUPMPPP
Nsweet()  energy	PPPPPOVK
Nsweet()  food2	QMOPSPPP
Nsweet()  food3	QMRPQPPP
Nsweet()  fruit()	PFYPQPPP
Nsweet()  milk()	PVOPLPPP
Nsweet()  spice(-	POMPTPPP
Nsweet()  sugar()	PQUPKPPP
Nsweet()  sweet()	RMTPNPPP
Nsweet()  sweet(-	PHTPUPPP
Nsweet()  unknown1	WOOPKPPP
Nsweet()  yogurt()	PLPPTPPP
Nsweet() and cafe()	PTPPLPPP
Nsweet() and cafe(-	PRPPNPPP
Nsweet() and detail	MRKPVPPP
Nsweet() and spice()	PPMPSPPP
Nsweet() and vegetable()	PULPOPPP
Nsweet() comma a	NPPPPSOP
Nsweet() comma bean()	PMNPVPPP
Nsweet() comma detail	QNGPZPPP
Nsweet() comma energy	PPPPPNUN
Nsweet() comma food1	LOOPVPPP
Nsweet() comma measure	RPSPNMQP
Nsweet() comma sweet(-	PMVPNPPP
Nsweet() comma unknown2	TPMPPPPP
Nsweet() with cured()	RMMPSPPP
Nsweet() with food2	RNTPLPPP
Nsweet() with spice()	VMMPPPPP
Nsweet() with sugar(-	PSJPTPPP
Nsweet() with sweet(-	PJVPQPPP
Nsweet() with vegetable(-	PVKPPPPP
Nsweet(-  sweet--	NONOYOOO
Nsweet(- and sweet-)	PLKPZOPP
Nsweet-)  #01	OPPPOKXP
Nsweet-)  #02	VPPPQLNP
Nsweet-)  #unit	PPPPPLVO
Nsweet-)  chatter	]OOPFPPP
Nsweet-)  detail	SPRPLPPP
Nsweet-)  food1	WPQPIPPP
Nsweet-)  food2	TQPPKPPP
Nsweet-)  food3	UMUPIPPP
Nsweet-)  fruit()	ONWPLPPP
Nsweet-)  measure	MORPSPOP
Nsweet-)  nut()	PKWPNPPP
Nsweet-)  nut(-	PKTPQPPP
Nsweet-)  sauce()	PJRPTPPP
Nsweet-)  sauce(-	PLOPUPPP
Nsweet-)  sugar()	PMSPPPPP
Nsweet-)  sugar(-	PJUPQPPP
Nsweet-)  sweet()	OKQPUPPP
Nsweet-)  sweet(-	QITPSPPP
Nsweet-)  unknown3	YNNPKPPP
Nsweet-)  vegetable()	RLTPNPPP
Nsweet-)  yogurt()	PLWPMPPP
Nsweet-) comma chatter	TPMPPPPP
Nsweet-) with cafe(-	PSNPPPPP
Nsweet-) with food1	LUOPRPPP
Nsweet-) with food2	TMSPLPPP
Nsweet-) with fruit()	OKVPPPPP
Nsweet-) with nut()	PLTPPPPP
Nsweet-) with sweet(-	PWJPOPPP
Nsweet--  sweet--	POUPMPPP
Nunknown1  #01	TPPOVKLP
Nunknown1  #02	PPPOVOLP
Nunknown1  #w2	QPPPPSLP
Nunknown1  a	UPPPRJPP
Nunknown1  alcohol()	SPQLPPPP
Nunknown1  bread()	NOMURPPP
Nunknown1  chatter	KOPTSPPP
Nunknown1  cheese()	KRNTRPPP
Nunknown1  detail	NPKWQPPP
Nunknown1  drink(-	ULPOPPPP
Nunknown1  fat()	KNOVRPPP
Nunknown1  fish()	UOOMPPPP
Nunknown1  fish(-	POLUPPPP
Nunknown1  food2	KNNXPPPP
Nunknown1  food3	JONYPPPP
Nunknown1  fruit()	XNPLMPPP
Nunknown1  sauce()	MMOVRPPP
Nunknown1  sauce(-	NLMZOPPP
Nunknown1  snack()	TKNUOPPP
Nunknown1  sugar()	NOOSRPPP
Nunknown1  sugar(-	ONNVPPPP
Nunknown1  unknown3	KOOXPPPP
Nunknown1  vegetable()	RNLUOPPP
Nunknown1 comma vegetable()	VMMPPPPP
Nunknown1 stop #01	QPPPTLOP
Nunknown2  #02	VPPPPNLP
Nunknown2  #03	VPPPPNLP
Nunknown2  bread()	MUKPSPPP
Nunknown2  chatter	JQOSTPPP
Nunknown2  detail	ROKOVPPP
Nunknown2  dish(-	LVPPOPPP
Nunknown2  drink()	RPJOVPPP
Nunknown2  egg()	POKUPPPP
Nunknown2  energy	ZPPPPNKM
Nunknown2  fish()	KPSRPPPP
Nunknown2  fruit()	PSKOSPPP
Nunknown2  grain()	PMPSPQOP
Nunknown2  measure	POOPRSNO
Nunknown2  meat()	UMNOQPPP
Nunknown2  potato()	TIOSQQOP
Nunknown2  sauce()	MNRSQPPP
Nunknown2  sauce(-	PMLPVPPP
Nunknown2  snack()	SLPPRPPP
Nunknown2  soup()	SMPPPPPP
Nunknown2  yogurt()	QMQNRPPP
Nunknown2 and unknown2	JPOPXPPP
Nunknown2 with a	KPPPPVPP
Nunknown2 with detail	MMWPPPPP
Nunknown2 with food3	LMXPOPPP
Nunknown2 with fruit()	PKUPPPPP
Nunknown2 with nut(-	PLUPPPPP
Nunknown2 with sweet()	RUJPPPPP
Nunknown3  #03	TPPPTLMP
Nunknown3  #04	WOOPPMOP
Nunknown3  #w1	VPPPPMNP
Nunknown3  #w3	UOPPNLRP
Nunknown3  chatter	POOPTPPP
Nunknown3  dish()	RQJPTPPP
Nunknown3  dish(-	RKQPRPPP
Nunknown3  energy	RPPPOLSP
Nunknown3  food3	QNJOYPOP
Nunknown3  fruit()	NRKPUPPP
Nunknown3  grain(-	PSRPKPPP
Nunknown3  measure	MOOPURNO
Nunknown3  meat()	VMQOMPPP
Nunknown3  nut(-	QMNPTPPP
Nunknown3  potato()	PTPPLPPP
Nunknown3  sauce()	MLUQQPPP
Nunknown3  soup()	LPPOUPPP
Nunknown3  soup(-	PJRPUPPP
Nunknown3  sugar()	OOMPVPPP
Nunknown3  unknown1	LPPPUPPP
Nunknown3  unknown2	LONPWPPP
Nunknown3  unknown3	MNNPWPPP
Nunknown3 and unknown3	TJPPRPPP
Nunknown3 comma aunit	NPPPPMUP
Nunknown3 comma food3	POUPLPPP
Nunknown3 comma measure	LPOPOQOV
Nunknown3 comma vegetable()	MTQPNPPP
Nunknown3 with alcohol()	VMMPOPPP
Nunknown3 with cured()	PKUPPPPP
Nunknown3 with food2	PNUPNPPP
Nunknown3 with unknown3	UOLPPPPP
Nunknown3 with vegetable()	SLQPPPPP
Nvegetable()  #0/00	OPPPNQTO
Nvegetable()  #01	PPPPOROP
Nvegetable()  #unit	PPPPP[EQ
Nvegetable()  #w0	ORMPOUNP
Nvegetable()  #w1	UPPPPOMP
Nvegetable()  bean()	POTPMPPP
Nvegetable()  cheese()	PJRPTPPP
Nvegetable()  cheese(-	PROPOPPP
Nvegetable()  detail	SVOPIPPP
Nvegetable()  dish()	PHPPYPPP
Nvegetable()  energy	PPPPPPKU
Nvegetable()  food3	LNPPVPPP
Nvegetable()  grain()	ONTPOPPP
Nvegetable()  measure	OQPPUPKQ
Nvegetable()  meat(-	PVRPHPPP
Nvegetable()  nut()	OTRPKPPP
Nvegetable()  nut(-	PTOPMPPP
Nvegetable()  sandwich(-	PMOPTPPP
Nvegetable()  sauce()	PPTPMPPP
Nvegetable()  sauce(-	PRRPMPPP
Nvegetable()  snack()	OMUPPPPP
Nvegetable()  unknown2	TPSPKPPP
Nvegetable()  vegetable()	OKXPOPPP
Nvegetable()  vegetable(-	PSTPIPPP
Nvegetable()  yogurt()	PRSPKPPP
Nvegetable() and cheese()	PKQPUPPP
Nvegetable() and detail	SLQPRPPP
Nvegetable() and dish(-	OKPPUPPP
Nvegetable() and egg()	POOPRPPP
Nvegetable() and sauce(-	PMUOPPPP
Nvegetable() and vegetable(-	PIPPZPPP
Nvegetable() comma #exact	PPPPPPJW
Nvegetable() comma cafe(-	PUKPPPPP
Nvegetable() comma chatter	PPNPSPPP
Nvegetable() comma cheese()	PRKPSPPP
Nvegetable() comma detail	OOTOPPOO
Nvegetable() comma food3	PORPOPPP
Nvegetable() comma grain()	PTLPPPPP
Nvegetable() comma measure	RPPPOSKR
Nvegetable() comma sauce()	OMSPQPPP
Nvegetable() comma sauce(-	PJRSRPPP
Nvegetable() comma unknown2	KPWPOPPP
Nvegetable() comma vegetable(-	PTMPPPPP
Nvegetable() line vegetable()	PMSPPPPP
Nvegetable() stop unknown1	LPPPTPPP
Nvegetable() with bread()	MJRPWPPP
Nvegetable() with bread(-	PKRPSPPP
Nvegetable() with chatter	KPTPRPPP
Nvegetable() with detail	LOVPOPPP
Nvegetable() with sauce()	RPLPRPPP
Nvegetable() with unknown3	VNMPPPPP
Nvegetable(-  vegetable-)	QQLOUOOO
Nvegetable(-  vegetable--	OOMOXOOO
Nvegetable-)  #01	PPPPPULP
Nvegetable-)  #02	PPPPPXIP
Nvegetable-)  #unit	PPPPPXIP
Nvegetable-)  alcohol()	PVNPLPPP
Nvegetable-)  chatter	WOOPKPPP
Nvegetable-)  detail	VUIPLPPP
Nvegetable-)  dish()	RMPPRPPP
Nvegetable-)  dish(-	PTOPNPPP
Nvegetable-)  food3	KNTPSPPP
Nvegetable-)  fruit()	PWOPKPPP
Nvegetable-)  grain()	PULPOPPP
Nvegetable-)  measure	OOPPOVMP
Nvegetable-)  potato()	PLQPTPPP
Nvegetable-)  sauce(-	PULPOPPP
Nvegetable-)  snack()	PUNPMPPP
Nvegetable-)  soup()	OJOPYPPP
Nvegetable-)  unknown3	RTOPKPPP
Nvegetable-)  vegetable(-	PUOPMPPP
Nvegetable-) and soup(-	PIPPXPPP
Nvegetable-) and vegetable()	PKOPXPPP
Nvegetable-) and vegetable(-	PCNPaPPP
Nvegetable-) comma chatter	MPVPMPPP
Nvegetable-) comma vegetable()	PKWPNPPP
Nvegetable-) with bread()	RSLPNPPP
Nvegetable-) with cheese()	PVJPPPPP
Nvegetable-) with fish()	PTLPPPPP
Nvegetable-) with sauce()	OYLPMPPP
Nyogurt()  #exact	SPPPSRJO
Nyogurt()  cafe()	PUPPKPPP
Nyogurt()  detail	LPNPVPPP
Nyogurt()  fruit()	PWMPMPPP
Nyogurt()  unknown3	PQSPLPPP
Nyogurt()  yogurt(-	PMTPPPPP
Nyogurt-)  #02	PPPPPULP
Nyogurt-)  #exact	OPPPRMRP
Nyogurt-)  fruit()	PGWPRPPP
Nyogurt-)  sweet()	POVPKPPP
O#0.02  chatter	SPPPSJPP
O#0.02  dish(-	NOPPPTPP
O#0.02  food2	WPPPOKPP
O#0.02  unknown3	JNPPOZOP
O#0/00  chatter	WPQOOKOO
O#0/00  fruit()	OPOPOUNP
O#0/00  vegetable()	ONOPPXNP
O#0/00 ^ ^	MONOONUT
O#0/000 ^ ^	UOOPOPOP
O#01  alcohol()	RPPPPTLP
O#01  bean(-	PPPPPKVP
O#01  bread()	NOPPOWMQ
O#01  bread(-	OOPPO^FP
O#01  chatter	XRPPPGQP
O#01  egg()	OPOPOTNP
O#01  egg(-	OPPPOXJP
O#01  fat(-	PPPPPLTP
O#01  fish()	PPPPOVKP
O#01  food3	MOPPPQSP
O#01  fruit()	MOOPPZLP
O#01  meat()	PPPPRHVP
O#01  milk(-	PPPPPLTP
O#01  snack()	PPPPPTLP
O#01  soup(-	TPPPPITP
O#01  sweet()	LPPPPSRP
O#01  sweet(-	OOPPPWLP
O#01  unknown3	LPRPOTOP
O#01  vegetable()	NPPPPTOP
O#01 colon #01	UPPPPMNP
O#01 colon #exact	LOPPPSSP
O#01 colon figure	VPPPPOLP
O#01 comma #exact	OPPPOMUP
O#01 stop fruit()	RPPPPOPP
O#01 with chatter	VOPPPOLP
O#01size  bread()	PPOPPYJP
O#01size ^ ^	OPPPPOSP
O#02  alcohol()	MOPPPUOP
O#02  alcohol(-	LNPPPWOP
O#02  bread()	OPPPNaCP
O#02  bread(-	NOPPO[IP
O#02  cafe()	VPPPPJPP
O#02  cafe(-	QOPPOJVP
O#02  chatter	WOPPOHTP
O#02  cured(-	NPPPPZHP
O#02  detail	LPPPUTMP
O#02  dish()	JOPPP]JP
O#02  dish(-	MRPPQRNP
O#02  egg()	MQOPOWMP
O#02  egg(-	MYPPPQKP
O#02  energy	VPPPPKPP
O#02  figure	LPPPOPVP
O#02  fish(-	NPPPPSPP
O#02  food1	VOPPQGPR
O#02  food2	LVPPOOPP
O#02  fruit(-	OOPPPTOP
O#02  grain()	OPPPPKVP
O#02  meat()	OPPPPRPP
O#02  sandwich(-	UOPPPMOP
O#02  sauce()	PPPPPHYP
O#02  sauce(-	PPPPPIXP
O#02  snack()	KOPPOWOP
O#02  snack(-	NNPPOZKP
O#02  sugar()	OPPPPULP
O#02  sweet()	LOPPOWOP
O#02  sweet(-	IOPPQ_IP
O#02  unknown1	[PPPOEQP
O#02  unknown2	SPPPOJTP
O#02  unknown3	UORPPTHP
O#02  yogurt(-	SPPPPKSP
O#02 ^ ^	QOOPPLSS
O#02 colon #04	UOPPPMPP
O#02 colon #exact	OPPPOOSP
O#02 stop fruit()	SPPPPONP
O#02 with sauce(-	OPPPPNSP
O#02size ^ ^	PPOPONUP
O#03  chatter	ZOPPPHPP
O#03  detail	KOPPRXLP
O#03  dish()	JNPPOZOP
O#03  egg()	QPPPSKQP
O#03  food1	TPPPPPLP
O#03  fruit()	QNPPNVNP
O#03  meat(-	LOPPPUPP
O#03  nut()	KOPPN^LP
O#03  potato()	MPPPPTPP
O#03  seller	KOPPPVPP
O#03  snack(-	NPPPOUOP
O#03  sweet()	NUPPPMPP
O#03  unknown3	TOPPLQPP
O#03 colon #04	WPPPOMNP
O#04  bread()	NPOPUOOP
O#04  cafe()	MWPPPLPP
O#04  food1	VNPPPMPP
O#04  food2	MSOPQQOP
O#04  fruit()	LNPPOSTP
O#04  nut()	KNPPQXPP
O#04  snack()	NPPPPTOP
O#04  snack(-	MOPPPTPP
O#04  soup(-	OVPPQKOP
O#04  sugar()	MPUPOOPP
O#04  unknown1	UMPPPOPP
O#04  unknown3	[OOPNMMP
O#04 colon #00	TPPPPOOP
O#05  cafe(-	WLPPPOPO
O#05  chatter	MQOOQPPR
O#05  food1	ORUPNNOO
O#05  food3	WMPPPOPO
O#05  grain()	RPPPLPSP
O#05  sweet()	KPRPUPOP
O#05  unknown1	YMOPNOOO
O#05  unknown3	QPOPLUPQ
O#exact  #01	PPPPPMSP
O#exact  #02	PPPPPMTP
O#exact  alcohol()	RPPPPUIP
O#exact  alcohol(-	OPPPPNSP
O#exact  cafe()	OPPPSKTP
O#exact  cafe(-	PPPPRRMP
O#exact  cereal()	OPPPPYIP
O#exact  chatter	TPPPODUT
O#exact  cheese()	OPPPP]EP
O#exact  cheese(-	OPPPOVLP
O#exact  detail	ROOORJTP
O#exact  egg()	SPPPPKRP
O#exact  fat()	OPPPPUMP
O#exact  fish()	OPPPPTOP
O#exact  food3	LPPPPZKP
O#exact  fruit()	LPPPQQSP
O#exact  grain()	QPPPPWIP
O#exact  meat()	PPPPPVKP
O#exact  meat(-	MPPPPTQP
O#exact  milk()	OPOPORQP
O#exact  potato()	OPPPPWJP
O#exact  potato(-	OPPPOOSP
O#exact  sauce()	OPPPPSOP
O#exact  shake(-	OPPPRTLP
O#exact  sugar()	WPPPQKMP
O#exact  sweet()	NPPPSRNP
O#exact  sweet(-	OPPPNWMP
O#exact  unknown1	SPPPOGVQ
O#exact  unknown2	RPPPPKTP
O#exact  unknown3	QOPPNXKO
O#exact  yogurt()	PPPPPWJP
O#exact ^ ^	QOOOOKSU
O#exact comma #exact	JOPPPWPP
O#exact with chatter	OPPPPKSS
O#unit  #01	PPPPPKUP
O#unit  #03	RSPPPKPP
O#unit  #exact	OOOPOLXP
O#unit  #unit	PPPPPKVP
O#unit  alcohol()	QOPPPXHP
O#unit  alcohol(-	OOPPPVMP
O#unit  bean()	OOPPPXJP
O#unit  bread()	OPOPPbAO
O#unit  bread(-	PPPPPXIP
O#unit  cafe()	POMPPMXP
O#unit  cafe(-	PRPPPIUP
O#unit  chatter	POOOQLSQ
O#unit  cheese(-	PPPPPWJP
O#unit  cured()	PPPPPULP
O#unit  cured(-	PPPPPVJP
O#unit  detail	MQUPNQOO
O#unit  dish()	SNPPPUKP
O#unit  drink()	SPPPPKRP
O#unit  food1	PPPPPWJP
O#unit  food2	OQOPPVLO
O#unit  food3	ONOPPVNP
O#unit  grain()	OQPPPXJP
O#unit  grain(-	PNPPPZJP
O#unit  meat()	OTPPPQLP
O#unit  meat(-	RRPPPQKP
O#unit  milk()	PPPPPULP
O#unit  nut()	PPPPPVKP
O#unit  sauce(-	OMPPPOVP
O#unit  seller	MNPPPWPP
O#unit  soup()	OPPPPGZP
O#unit  spice(-	PVPPPJPP
O#unit  sugar()	OQNPPMUP
O#unit  sweet(-	NPPPPXKP
O#unit  unknown1	OPSPPKUP
O#unit  unknown2	NOOPPVOP
O#unit  vegetable()	QOPPPIXP
O#unit ^ ^	QNOOOLTU
O#unit colon #exact	NLPPPVQP
O#unit comma chatter	NOPPPNWO
O#unit line vegetable()	PPPPPMTP
O#unit with chatter	TPPPOKRP
O#w0  bread()	KONPP]LO
O#w0  bread(-	OOPPPWLO
O#w0  cafe()	VPPPPJQP
O#w0  cafe(-	TSOPPIQP
O#w0  chatter	QPOOOLSS
O#w0  detail	NPNPSUON
O#w0  dish()	NOOPPYMO
O#w0  dish(-	LOOPO[LO
O#w0  drink()	UPMPPLRP
O#w0  egg()	MPMPPYNP
O#w0  food3	NOPPTMOS
O#w0  fruit()	NNMPO_KO
O#w0  grain()	PPYPOPIO
O#w0  potato()	NOOPPWNP
O#w0  sandwich(-	MOOPOYMO
O#w0  seller	MNPPPUPP
O#w0  snack()	OPPPPSOP
O#w0  sweet()	NOOPOVPN
O#w0  sweet(-	LMPPP^KN
O#w0  unknown1	YPOPPLMO
O#w0  vegetable()	LNMOOXSO
O#w0 ^ ^	NONOPMTV
O#w0 and a	OPPPPNUN
O#w0 with chatter	OPOPOPMV
O#w1  alcohol()	KPPPPVOP
O#w1  chatter	XOOOOLPO
O#w1  detail	HOOPPZOP
O#w1  dish(-	NPPPOVNP
O#w1  energy	LPPPTMSP
O#w1  fruit()	GPPPO]NP
O#w1  measure	XPPPOMLP
O#w1  sweet()	LNPPOYNP
O#w1  unknown1	VPPPPKOP
O#w1  vegetable()	RPPPPLSP
O#w1 comma chatter	UPPPPNMP
O#w1 with fat()	MPPPPOUP
O#w2  alcohol()	PKPPPVPP
O#w2  alcohol(-	NLPPPVPP
O#w2  bread()	NNPPOVOP
O#w2  chatter	SNOOOMUO
O#w2  cheese()	PVPPPKPP
O#w2  dish()	NNPPPUNP
O#w2  dish(-	NNPPOWOO
O#w2  egg()	MQMPNYOP
O#w2  energy	NMPPPMPY
O#w2  food1	QUPPRJNP
O#w2  food3	RNOPURJP
O#w2  fruit()	MLPPO[NP
O#w2  meat()	LPPPPUPP
O#w2  milk()	PWPPOKPP
O#w2  snack()	LNPPOYOP
O#w2  sweet()	VKPPPQOP
O#w2  sweet(-	PMPPPUOP
O#w2  unknown2	PWOPOLOO
O#w2  vegetable()	YNPPPJOP
O#w2 ^ ^	QOOPNMVQ
O#w2 comma unknown1	TPPPPNMP
O#w3  #w4	XOPPNLOP
O#w3  chatter	VRPPNLNP
O#w3  dish(-	LNPPPWOP
O#w3  fish(-	LOPPPVPP
O#w3  fruit()	LMPPPWPP
O#w3  meat(-	TPPPPMPP
O#w3  nut()	NMPPSRPP
O#w3  snack()	MPPPPVOP
O#w3  sweet()	TOPPPMPP
O#w3  unknown1	UOPPONOP
O#w3  unknown2	MOPPPWOP
O#w3  unknown3	MPPPNOWP
O#w3  vegetable(-	OPPPNUOP
O#w4  nut()	MLPPPWPP
O#w4  snack(-	NOOPPUPP
Oa  alcohol()	KPPPNXOP
Oa  cafe()	LPPPNXNP
Oa  cafe(-	HOPPO[OP
Oa  chatter	ROPPPJVP
Oa  cheese()	HPPPPYPP
Oa  cheese(-	LPPPPVOP
Oa  cured(-	MPPPOUOP
Oa  detail	UOPPNOOQ
Oa  dish(-	WPPPOLOP
Oa  drink()	GPPPPZPP
Oa  drink(-	MPPPPTPP
Oa  egg()	JPPPPWPP
Oa  egg(-	JPPPNYOP
Oa  fat()	USPPPIPP
Oa  food1	WPPPOIQP
Oa  food3	IPPPQXOP
Oa  fruit()	POOOOVOO
Oa  sauce()	UPPPPLPP
Oa  shake(-	MPPPPSPP
Oa  snack()	JPPPOYPP
Oa  sugar()	UPPPPKPP
Oa  sweet(-	KPPPPWOP
Oa  unknown1	[PPPPFPP
Oa  unknown2	WPPPPJPP
Oa  unknown3	POPPNTOP
Oa  vegetable()	VPPPOLQP
Oa  yogurt()	HPPPOYPP
Oaexact  chatter	WOPPMOPP
Oalcohol()  #unit	KXNPOPPP
Oalcohol()  alcohol()	ONVPNPPP
Oalcohol()  fruit()	NQRPNPPP
Oalcohol()  sauce()	OTJPSPPP
Oalcohol()  unknown1	RMRPPPPP
Oalcohol() ^ ^	XNIMSPPP
Oalcohol() and chatter	ULPPPPPP
Oalcohol() and drink()	PNUPMPPP
Oalcohol() and drink(-	POUPLPPP
Oalcohol() and fruit()	PKWOOPPP
Oalcohol() stop chatter	MSPPPPPP
Oalcohol() with drink()	POVPKPPP
Oalcohol(- and alcohol-)	OSJPTPPP
Oalcohol-)  drink()	QRSPJPPP
Oalcohol-) ^ ^	OLMPZPPP
Oasize  #w1	SPPPPJTP
Oasize  cafe(-	KPPPPWOP
Oasize  chatter	YPOPOJOP
Oasize  fruit()	LOPPPVOP
Oasize  potato(-	NPPPPTOP
Oasize  unknown2	UPPPPLOP
Oaunit  a	RPPPPOPP
Oaunit  bread(-	KPPPPVPP
Oaunit  detail	LOPPPXNO
Oaunit  dish()	MOPPPUOP
Oaunit  drink()	KPPPPWPP
Oaunit  fat()	MPPPPTOP
Oaunit  food1	LPPPPUPP
Oaunit  food2	VOPPPONP
Oaunit  grain(-	LPPPPUOP
Oaunit  milk()	NPPPPSPP
Oaunit  nut(-	NPOPOVOP
Oaunit  potato()	OPPPPSOP
Oaunit  sauce(-	LOOPPWOP
Oaunit  snack()	KNPPPYOP
Oaunit  spice()	TPPPPMPP
Oaunit  sugar()	KOPPPVPP
Oaunit  unknown1	WPPPPIPP
Oaunit  vegetable(-	[PPPPGOP
Oaunit  yogurt()	MPPPPUPP
Oaunit ^ ^	PNOPPMRT
Oaunit comma chatter	QPPPPLQR
Obean()  #exact	PSNPOPPP
Obean()  chatter	UKROPPPP
Obean()  dish()	MKRPVPPP
Obean()  dish(-	PIPPWPPP
Obean()  grain()	OMVPNPPP
Obean()  unknown1	QMNQSPPP
Obean()  vegetable()	NQUPLPPP
Obean()  vegetable(-	PMUPNPPP
Obean() ^ ^	QULOOPPP
Obean() and aunit	PSMPQPPP
Obean() comma cheese()	POMPSPPP
Obean(-  bean-)	OQUOOOOO
Obean(-  bean--	RVOPKPPP
Obean-)  vegetable()	PNNPUPPP
Obean--  bean-)	TMNOTOOO
Obread()  #01	NOPPTPPP
Obread()  #02	QMRPOPPP
Obread()  #exact	ORPOOPPP
Obread()  bread()	MSQPPPPP
Obread()  detail	QJWPNPPP
Obread()  dish()	XFRPPPPP
Obread()  dish(-	TJRPPPPP
Obread()  food1	KMXPPPPP
Obread()  sandwich()	OMMPXPPP
Obread()  spice()	PKRPSPPP
Obread()  vegetable()	M^OPFPPP
Obread()  vegetable(-	PTPPMPPP
Obread() ^ ^	OMOPWPOP
Obread() and a	PJVPPPPP
Obread() and cafe()	PTLPPPPP
Obread() and fat()	PTLPPPPP
Obread() and sauce(-	NVMPPPPP
Obread() and sweet()	PRNPPPPP
Obread() and vegetable()	PUIPSPPP
Obread() comma a	PRNPPPPP
Obread() with food2	PTMPPPPP
Obread() with meat()	PMSPPPPP
Obread() with sugar()	LTPPPPPP
Obread() with vegetable()	OKSRQPPP
Obread(-  bread--	NVQPMOPP
Obread-)  fat()	POTPLPPP
Ocafe()  #01	KVPPPPPP
Ocafe()  #exact	ORSPLPPP
Ocafe()  #unit	MPMPUPPP
Ocafe()  cafe()	MTUPKPPP
Ocafe()  chatter	TOQPMPPP
Ocafe()  detail	NQJQVPPP
Ocafe()  dish()	UKPPPPPP
Ocafe()  drink()	TKPPRPPP
Ocafe()  fat()	VLNPPPPP
Ocafe()  food2	VIQPPPPP
Ocafe()  seller	TLPPPPPP
Ocafe()  unknown2	RNPPPPPP
Ocafe() ^ ^	NYKOPPOP
Ocafe() and #02	LTPPPPPP
Ocafe() comma #exact	QSMPPPPP
Ocafe() comma chatter	QPTPKPPP
Ocafe() comma detail	OMMPXPPP
Ocafe() with #02	MSPPPPPP
Ocafe() with chatter	MWOOOPPP
Ocafe() with milk()	N[LPKPPP
Ocafe() with milk(-	ORMPSPPP
Ocafe(-  cafe-)	OVPOQNOO
Ocafe(-  cafe--	OXMOQNOO
Ocereal()  #exact	OVNPNPPP
Ocereal()  chatter	JSRRPPPP
Ocereal()  grain()	VJPPPPPP
Ocereal()  measure	TLOPRPPP
Ocereal()  unknown2	XIOPPPPP
Ocereal(-  cereal-)	OMQOUOOO
Ocereal-)  #exact	PNMPUPPP
Ochatter  #0/00	VOOPLPPP
Ochatter  #02	TMNPQPPP
Ochatter  #05	VNPPLPPP
Ochatter  #exact	WJQOOPPP
Ochatter  #unit	[NMPLOPP
Ochatter  #w0	SRNPNPPP
Ochatter  #w1	VNOPOPPP
Ochatter  #w2	WLPPNPPP
Ochatter  a	ZMMPNPPP
Ochatter  alcohol()	NMPPVPPP
Ochatter  aunit	]JNOMOOO
Ochatter  bread()	LTOPSPPP
Ochatter  cafe(-	HXPPQPPP
Ochatter  chatter	]ORMMMNN
Ochatter  cheese()	MPSPRPPP
Ochatter  detail	ERWQSOOO
Ochatter  dish()	LRPPSPPP
Ochatter  egg(-	TMPPPPPP
Ochatter  energy	XLPPNOPP
Ochatter  fat()	HVRPQPPP
Ochatter  figure	TNRPLPPP
Ochatter  food1	LTNPSPPP
Ochatter  food2	IRVOPPPP
Ochatter  food3	J[OPMPPP
Ochatter  grain()	UONOPPPP
Ochatter  meat(-	XKNPOPPP
Ochatter  milk()	LVQPMPPP
Ochatter  nut()	RLSPOPPP
Ochatter  potato()	OLPPVPPP
Ochatter  sandwich()	IUPPSPPP
Ochatter  sauce()	NLUPQPPP
Ochatter  seller	[ONPHPPP
Ochatter  snack()	LQPPSPPP
Ochatter  spice()	MSQPPPPP
Ochatter  sugar()	SROOMPPP
Ochatter  unknown1	VOMQNOPP
Ochatter  unknown2	XKTPKOPP
Ochatter  unknown3	WQLPNPPP
Ochatter comma #exact	JSPPTPPP
Ochatter comma detail	LPOPVPPP
Ochatter comma meat()	KPRPSPPP
Ochatter comma unknown1	VOPPLPPP
Ochatter line #exact	NPVPMPPP
Ochatter with #exact	TPRPKPPP
Ochatter with #unit	XOOPLPPP
Ochatter with aunit	TPOPOPPP
Ochatter with bean()	VPOPKPPP
Ochatter with chatter	RRNPOPPP
Ochatter with dish()	TPOPNPPP
Ochatter with fruit()	WOOPLPPP
Ochatter with meat()	SONPPPPP
Ochatter with meat(-	LUPPOPPP
Ochatter with sauce()	LPNPVPPP
Ochatter with sugar()	UPOPLPPP
Ochatter with sweet()	QSOPMPPP
Ochatter with vegetable()	OPOPSPPP
Ocheese()  #exact	PVPPKPPP
Ocheese()  bread()	OIRPWPPP
Ocheese()  chatter	NUPQLPPP
Ocheese()  cured()	PNUPMPPP
Ocheese()  dish()	OKLP[PPP
Ocheese()  egg(-	PJMPYPPP
Ocheese()  food2	PNMPUPPP
Ocheese()  fruit()	PXLPLPPP
Ocheese()  measure	NUOPOPPP
Ocheese()  sandwich()	OMLPXPPP
Ocheese()  snack()	PXOPJPPP
Ocheese()  sweet()	PNPPSPPP
Ocheese()  unknown1	NRPRMPPP
Ocheese()  unknown2	TMOPPPPP
Ocheese()  vegetable()	NQTPNPPP
Ocheese() ^ ^	NRVOLPPP
Ocheese() and #02	NUMPOPPP
Ocheese() and chatter	TLOPPPPP
Ocheese() and food2	SMNPSPPP
Ocheese() and spice()	PNSPPPPP
Ocheese() and vegetable()	NMVOPPPP
Ocheese() comma chatter	NQWPKPPP
Ocheese() with unknown3	PPIPWPPP
Ocheese(-  cheese-)	NRTQMOOO
Ocheese(-  cheese--	OTNOQOPP
Ocured()  #unit	PTOPMPPP
Ocured()  bread()	NLPPVPPP
Ocured()  cheese()	PLXPMPPP
Ocured()  cured()	VOMPOPPP
Ocured()  dish()	PKNPXPPP
Ocured()  food2	SROPLPPP
Ocured()  sauce()	RTIPQPPP
Ocured()  vegetable()	MQSQNPPP
Ocured() and cheese()	NNWPNPPP
Ocured() and sauce()	PIWPPPPP
Ocured() and vegetable()	MQSPPPPP
Ocured() comma #exact	PNNPTPPP
Ocured() comma chatter	QRJPSPPP
Ocured(-  cured--	OUQOMOOO
Odetail  #04	XIPPOPPP
Odetail  #exact	SG[PKPPP
Odetail  #unit	TLPPQPPP
Odetail  #w1	VNPPLPPP
Odetail  a	VOOPOPPP
Odetail  aunit	[INPOPPP
Odetail  cafe()	O^JOIPPP
Odetail  cafe(-	MXKOQPPP
Odetail  cereal()	FYPPRPPP
Odetail  chatter	\`HOOMOOO
Odetail  cheese()	KXMPQPPP
Odetail  cheese(-	TOLPQPPP
Odetail  detail	NPRPQPPP
Odetail  dish()	TLRPOPPP
Odetail  dish(-	PLOPVPPP
Odetail  drink()	LTTPMPPP
Odetail  drink(-	KZKOQPPP
Odetail  energy	VJPPPPPP
Odetail  fat()	MZMPMPPP
Odetail  figure	YNNPKPPP
Odetail  fish()	IWUPMOPP
Odetail  food1	NQJPXPPP
Odetail  food2	JUOOUOPP
Odetail  food3	KVPPOPPP
Odetail  fruit()	ITWONOPP
Odetail  grain()	O[KPNOPP
Odetail  meat()	IPYOQOOO
Odetail  meat(-	LUOPPPPP
Odetail  milk()	JQXPNPPP
Odetail  milk(-	ORPPPPPP
Odetail  nut()	IQXOPPPP
Odetail  potato()	RLQPQPPP
Odetail  potato(-	VKPPPPPP
Odetail  sandwich()	OMMPXPPP
Odetail  sauce(-	KSUPNPPP
Odetail  shake(-	IXOPPPPP
Odetail  snack()	KOUPQPPP
Odetail  snack(-	IRRPSPPP
Odetail  sugar()	RMQPQPPP
Odetail  sweet()	JROPVPPP
Odetail  sweet(-	VJPPQPPP
Odetail  unknown1	[HQQLPPP
Odetail  unknown2	\`GMPLPPP
Odetail  vegetable()	G^OOOOPP
Odetail  vegetable(-	K[JPQPPP
Odetail ^ ^	OLUSPONO
Odetail and detail	MPTPPPPP
Odetail and food2	PPTPLPPP
Odetail and sweet()	UNNPOPPP
Odetail comma #exact	KORPVPPP
Odetail comma #unit	ONXPKPPP
Odetail comma chatter	QMWONOOO
Odetail comma detail	PKUORPPP
Odetail comma food2	RNNOTPPP
Odetail comma sweet()	WJPPPPPP
Odetail comma unknown2	UKQPOPPP
Odetail comma vegetable()	LPOQTPPP
Odetail stop chatter	XLNPOPPP
Odetail with #exact	UPMPOPPP
Odetail with a	KPSPRPPP
Odetail with alcohol(-	UPMPOPPP
Odetail with aunit	POVRJPPP
Odetail with chatter	SPSPJPPP
Odetail with cured()	TPLPPPPP
Odetail with fat()	KOSPTPPP
Odetail with fish()	TONPOPPP
Odetail with food2	ZNMPKPPP
Odetail with grain()	WPMPMPPP
Odetail with grain(-	UPNPMPPP
Odetail with meat()	UOPPLPPP
Odetail with milk()	RPMPRPPP
Odetail with sauce()	XOLPNPPP
Odetail with sweet()	TNNPPPPP
Odetail with sweet(-	UPPPLPPP
Odetail with unknown3	WPKPOPPP
Odetail with vegetable()	VOKPPPPP
Odish()  detail	OQUPKPPP
Odish()  dish()	NJVPSPPP
Odish()  fish()	SLQPPPPP
Odish()  food2	UMOPNPPP
Odish()  grain(-	PIOPWPPP
Odish()  meat()	MWSPJPPP
Odish()  sauce()	OVOPMPPP
Odish()  sauce(-	PUPPLPPP
Odish()  snack()	TKPPQPPP
Odish()  soup()	OMOPUPPP
Odish()  spice()	OVIPTPPP
Odish()  unknown2	NUOPNPPP
Odish()  vegetable()	MTPPOPPP
Odish()  vegetable(-	PJQPVPPP
Odish() ^ ^	PPLQTPOP
Odish() and chatter	ULOPPPPP
Odish() and detail	PMVPMPPP
Odish() and food3	VKNPPPPP
Odish() and sauce(-	PVKPPPPP
Odish() colon #02	VIPPQPPP
Odish() comma #02	MUOPOPPP
Odish() comma detail	SJOPSPPP
Odish() comma unknown2	UNPPMPPP
Odish() comma vegetable()	NPUPLPPP
Odish() stop chatter	VLNPOPPP
Odish() with chatter	LSQPPPPP
Odish(-  dish-)	VNSOQNNN
Odish(-  dish--	N[LOPOOO
Odish(- with dish-)	MWMPOPPP
Odish-)  chatter	POMOVOOO
Odish-)  dish()	PUPPKPPP
Odish-)  dish(-	QJNPWPPP
Odish-)  grain()	PKSPQPPP
Odish-)  grain(-	PKMPXPPP
Odish-)  meat()	PJQPUPPP
Odish-)  sauce()	PSSPJPPP
Odish-)  soup()	PNUPMPPP
Odish-)  soup(-	PUPPKPPP
Odish-)  sweet()	PMUPNPPP
Odish-)  unknown1	POWPJPPP
Odish-)  vegetable()	PZPPFPPP
Odish-)  vegetable(-	PUOPLPPP
Odish-) and vegetable()	PTRPJPPP
Odish-) with detail	PLOPUPPP
Odish--  dish-)	QQNOWNNO
Odish--  dish--	OULOSOOO
Odrink()  #unit	OWOOLPPP
Odrink()  spice()	VJPPPPPP
Odrink()  unknown1	[KKPPPPP
Odrink() ^ ^	NRTPLPPP
Odrink() with chatter	UKPPPPPP
Odrink(-  drink--	OSMPQPPP
Odrink-) ^ ^	OOVPLPPP
Oegg()  #02	LTQPOPPP
Oegg()  bread()	PGPPZPPP
Oegg()  bread(-	PVNPMPPP
Oegg()  cured()	POTPMPPP
Oegg()  detail	PIXPPPPP
Oegg()  food3	NTQPMPPP
Oegg()  meat()	PLUPOPPP
Oegg()  sandwich()	PLNPVPPP
Oegg()  sauce(-	PVOPKPPP
Oegg()  unknown2	TKOPSPPP
Oegg()  unknown3	MVKPRPPP
Oegg()  vegetable()	OVQPKPPP
Oegg() and cafe(-	PTJPQPPP
Oegg() comma detail	PJUPQPPP
Oegg() comma vegetable(-	PPKPUPPP
Oegg() with #unit	VNMPPPPP
Oegg() with chatter	WNLMRPPP
Oegg(-  egg--	O[LOMOOO
Oenergy  #exact	NOPPPMPV
Oenergy  cereal(-	PSPPTLMP
Oenergy  chatter	RNPPOHPX
Oenergy  measure	OPPPOXMM
Oenergy  shake()	OPPPPUPL
Oenergy  sugar()	PPTPPQLP
Oenergy  sweet()	QPPPURKN
Oenergy  sweet(-	PPPPRZIL
Oenergy  unknown1	TPPPPOLQ
Oenergy  unknown2	WPPPPJRM
Oenergy  unknown3	OPPPPLTR
Oenergy  yogurt()	OPPPPWNL
Oenergy ^ ^	OOOONNSU
Oenergy stop chatter	SPPPPNRN
Oenergy with unknown1	PPPPPPMT
Ofat()  sugar(-	PUPPLPPP
Ofat()  sweet()	PMNPVPPP
Ofat() and a	PUPPLPPP
Ofat() and fat()	PLOPUPPP
Ofigure  figure	TMPPPPPP
Ofigure  food2	MVOPPPPP
Ofigure  food3	]KOPKOOO
Ofigure ^ ^	UNOPOPOP
Ofish()  #unit	PTLPPPPP
Ofish()  bread()	PNLPVPPP
Ofish()  dish()	LUPPOPPP
Ofish()  fish()	NNYPKPPP
Ofish()  food2	QNVPLPPP
Ofish()  grain()	NKNPZPPP
Ofish()  measure	KVPPOPPP
Ofish()  sauce()	OTPPMPPP
Ofish()  snack()	PVJPPPPP
Ofish()  unknown2	WIPPPPPP
Ofish()  vegetable(-	ORMPRPPP
Ofish() ^ ^	TIPPTPPP
Ofish() and spice()	PNUPLPPP
Ofish() and vegetable()	NOUPNPPP
Ofish() comma a	TLPPPPPP
Ofish() comma chatter	ROQOPPPP
Ofish() line sauce()	PMWPMPPP
Ofish() with chatter	QLSPPPPP
Ofish(-  fish--	OXNPLPPP
Ofish(- with fish-)	PJVPPPPP
Ofish-) ^ ^	SOMPRPPP
Ofood1  #02	XIPPOPPP
Ofood1  #03	WNPPLPPP
Ofood1  bread()	JTSPPPPP
Ofood1  chatter	_LPOJNOO
Ofood1  cheese()	POTPNPPP
Ofood1  cured()	LVOPPPPP
Ofood1  detail	KUOPROPP
Ofood1  dish(-	LRPPRPPP
Ofood1  drink()	KSSPOPPP
Ofood1  food1	VSNPJOPP
Ofood1  food2	LQNOYOOO
Ofood1  fruit()	SMUPKPPP
Ofood1  measure	YHRPNPPP
Ofood1  meat(-	KUPPPPPP
Ofood1  unknown2	RQPPMOPP
Ofood1 ^ ^	RNOPTOOO
Ofood1 and chatter	XNOOMOOO
Ofood1 with chatter	UNPPNPPP
Ofood2  #02	UKPPPPPP
Ofood2  #05	UONPOPPP
Ofood2  #exact	KRPPUPPP
Ofood2  #unit	KVOPQPPP
Ofood2  #w1	OSSPKPPP
Ofood2  alcohol(-	UJOPRPPP
Ofood2  bean()	RNTPMPPP
Ofood2  bread()	KORPUPPP
Ofood2  cafe()	OULPPPPP
Ofood2  cafe(-	MSOPRPPP
Ofood2  chatter	ZLRONNOO
Ofood2  detail	WMMPOPPP
Ofood2  dish()	ONOPUPPP
Ofood2  drink()	KTOPRPPP
Ofood2  fat()	LZMPNPPP
Ofood2  food3	OTLPSOPP
Ofood2  fruit(-	UKPPPPPP
Ofood2  grain(-	UMNPQOPP
Ofood2  measure	NULPRPPP
Ofood2  nut()	KRRPRPPP
Ofood2  potato()	NTMPRPPP
Ofood2  shake()	JVPPPPPP
Ofood2  snack(-	LUPPPPPP
Ofood2  soup()	NUQPLPPP
Ofood2  spice()	VMOPNPPP
Ofood2  sugar()	PMWPLPPP
Ofood2  sweet()	JTNPUPPP
Ofood2  unknown1	YKOPNPPP
Ofood2  unknown2	ZFQPPPPP
Ofood2  unknown3	]LMPJPPP
Ofood2  vegetable()	PRUPKPPP
Ofood2  vegetable(-	MRWPKPPP
Ofood2  yogurt()	PPTPLPPP
Ofood2 and food2	JTPPSPPP
Ofood2 and unknown3	WJPPPOPP
Ofood2 and vegetable()	LQVPOPPP
Ofood2 comma chatter	UNQONPPP
Ofood2 comma food2	RNOPQPPP
Ofood2 comma vegetable()	LOUPQPPP
Ofood2 stop chatter	TOSNMPPP
Ofood2 with aunit	VOPPLPPP
Ofood2 with chatter	SMRPNPPP
Ofood2 with cheese()	OPMPUPPP
Ofood2 with food2	JRROSPPP
Ofood2 with fruit()	WPLPNPPP
Ofood2 with grain()	KPTPRPPP
Ofood2 with potato()	KRTPPPPP
Ofood2 with vegetable()	VSMPJPPP
Ofood3  #04	UNNPPPPP
Ofood3  #exact	LTRPOOPP
Ofood3  #unit	MQOPTPPP
Ofood3  #w1	LPWPNPPP
Ofood3  bean()	LNZPMPPP
Ofood3  bread()	NNOPVPPP
Ofood3  cafe(-	MNNPWPPP
Ofood3  cereal()	OWNPMPPP
Ofood3  chatter	ZLPONOOO
Ofood3  cured()	UKPPQPPP
Ofood3  dish()	RMMPUPPP
Ofood3  dish(-	NOPPTPPP
Ofood3  energy	VJPPPPPP
Ofood3  fish()	MRVPKPPP
Ofood3  food2	PNWPMPPP
Ofood3  food3	OSUOMOOO
Ofood3  grain()	RSKPPPPP
Ofood3  meat()	WRIPOPPP
Ofood3  sauce()	QVOPLPPP
Ofood3  sauce(-	RNUPKPPP
Ofood3  spice()	POVPKPPP
Ofood3  unknown2	[LLPMPPP
Ofood3  unknown3	RVPPIPPP
Ofood3  vegetable()	NURPMPPP
Ofood3 and cheese()	JPXPOPPP
Ofood3 and nut()	JPVPPPPP
Ofood3 and vegetable(-	PTJPRPPP
Ofood3 comma #exact	OPLPVPPP
Ofood3 comma detail	MNOPWPPP
Ofood3 comma dish(-	ONVPMPPP
Ofood3 comma grain()	PPLPTPPP
Ofood3 comma unknown1	TPKPRPPP
Ofood3 comma vegetable()	LQUPOPPP
Ofood3 with food3	PMTPOPPP
Ofruit()  #02	LWPPNPPP
Ofruit()  #exact	MQVPLPPP
Ofruit()  alcohol(-	PMLPWPPP
Ofruit()  bread()	PFPPZPPP
Ofruit()  cafe()	PPLPUPPP
Ofruit()  detail	NG[POPPP
Ofruit()  drink()	OLSPSPPP
Ofruit()  drink(-	POMPTPPP
Ofruit()  energy	MXNPMPPP
Ofruit()  fat()	NQNPTPPP
Ofruit()  food1	UKRPNPPP
Ofruit()  food2	VKPPPPPP
Ofruit()  food3	TNQPNPPP
Ofruit()  grain()	OLOPVPPP
Ofruit()  nut(-	PWNPLPPP
Ofruit()  potato(-	PUMPNPPP
Ofruit()  sandwich()	PKMPXPPP
Ofruit()  snack()	PSNPOPPP
Ofruit()  sugar()	SUKPMPPP
Ofruit()  sweet()	KOLPZPPP
Ofruit()  unknown1	TITPOPPP
Ofruit()  unknown2	XFTPNPPP
Ofruit()  unknown3	SNSPLPPP
Ofruit()  vegetable()	QRPPMPPP
Ofruit()  yogurt()	PVLPNPPP
Ofruit() ^ ^	PTSNLOOO
Ofruit() and #02	PNSPOPPP
Ofruit() and #exact	PNSPPPPP
Ofruit() and a	NWKPPPPP
Ofruit() and chatter	JSSPPPPP
Ofruit() and food3	VLNPPPPP
Ofruit() and fruit()	QTNPNPPP
Ofruit() and fruit(-	O\\IPMPPP
Ofruit() and nut(-	PVKPOPPP
Ofruit() and sauce()	RMQPPPPP
Ofruit() and sugar()	QWIPPPPP
Ofruit() colon #exact	MUPPNPPP
Ofruit() comma #exact	OOSPOPPP
Ofruit() comma detail	MONPVPPP
Ofruit() comma drink(-	PVJPPPPP
Ofruit() comma measure	MUMPQPPP
Ofruit() stop chatter	LUPPOPPP
Ofruit() with chatter	WPKOPPPP
Ofruit(-  fruit-)	OSQOQOOO
Ofruit(-  fruit--	OPMPTPPP
Ograin()  #exact	QTNQNOPO
Ograin()  #unit	NZLPLPPP
Ograin()  cereal()	OLMPUSOP
Ograin()  dish()	TNQPNQPP
Ograin()  drink()	VKOPPPPP
Ograin()  fish()	OLYPMQPP
Ograin()  fish(-	KQUOPPPP
Ograin()  food2	PFVPUPPP
Ograin()  food3	UQLPNPPP
Ograin()  measure	RJRPPPRP
Ograin()  meat()	RIUPNRPP
Ograin()  sauce(-	PTQPKPPP
Ograin()  soup()	NLPPQTPP
Ograin()  soup(-	NSMPNUOP
Ograin()  spice()	OMVPNPPP
Ograin()  unknown1	YIQPPMPP
Ograin()  unknown2	SMPPORPP
Ograin()  unknown3	XUKPKNPP
Ograin()  vegetable()	OZJPMPPP
Ograin()  vegetable(-	PXMPLPPP
Ograin() and a	PWMPMPPP
Ograin() and chatter	NWPONOOP
Ograin() and egg()	ONUPOPPP
Ograin() and fat()	PPUPKPPP
Ograin() and meat()	OJWOQPPP
Ograin() and vegetable(-	PXKPNPPP
Ograin() and yogurt()	UOLPPPPP
Ograin() comma #exact	PKRPSPPP
Ograin() comma chatter	NTNPQPPP
Ograin() comma meat()	NOTPOPPP
Ograin() comma nut()	PPKPUPPP
Ograin() with #02	NUMPPPQP
Ograin() with bean()	ORRPPNPP
Ograin() with meat()	MLTOTPOP
Ograin() with sauce(-	ONQPRPPP
Ograin() with soup(-	PUMPNPPP
Ograin(-  grain-)	PSUOMNOO
Ograin(- and grain-)	PXLPMPPP
Omeasure  #01	OPPPNMWP
Omeasure  #03	OURPQLNP
Omeasure  #unit	OQRPMSNP
Omeasure  #w1	YONPLNPP
Omeasure  alcohol()	ONPPLZMP
Omeasure  alcohol(-	NVPPPLPP
Omeasure  cafe()	QMNPPWNP
Omeasure  cafe(-	JLNPT]KO
Omeasure  cereal()	MTSPQLOP
Omeasure  chatter	[OPOOGTN
Omeasure  cheese()	WNOPPMOP
Omeasure  detail	KNPPMUUO
Omeasure  dish(-	NROPQROO
Omeasure  drink()	MUOPQSLP
Omeasure  drink(-	MMRPMXOP
Omeasure  energy	VOPPRNMO
Omeasure  figure	SORPQLPP
Omeasure  fish(-	MLPPPWPP
Omeasure  food1	SUQPOJNP
Omeasure  food2	RQOPTMMO
Omeasure  fruit()	RNOPRRMO
Omeasure  grain()	NOOPKVPS
Omeasure  measure	LNMPKPZT
Omeasure  meat()	MNPPTSOO
Omeasure  milk()	PMOPOVNP
Omeasure  nut()	MPNPRUNP
Omeasure  potato()	UPNPPRLO
Omeasure  potato(-	POOPMYKP
Omeasure  powder()	OOKPPXPP
Omeasure  sauce(-	OROPOUNO
Omeasure  seller	JNPPMYSP
Omeasure  snack()	JNPPSXNP
Omeasure  snack(-	MMOPVTNP
Omeasure  soup()	RPQPTMMP
Omeasure  sweet(-	PNPPOVOP
Omeasure  unknown1	XOQPJLSO
Omeasure  unknown2	SORPNOOP
Omeasure  unknown3	STQPQLKP
Omeasure  vegetable()	PUOPPJRP
Omeasure  yogurt(-	ULPPPOPP
Omeasure ^ ^	RNPOPMRR
Omeasure and a	OOSOTOMO
Omeasure and detail	OPMPUOPP
Omeasure comma #01	OOOPNOVO
Omeasure comma #exact	OPNPSNSO
Omeasure comma aunit	PTPPPLPP
Omeasure comma detail	KOTPVOOO
Omeasure with #unit	SPPPOPNP
Omeasure with a	QPOPLOUP
Omeasure with aunit	OPMPVPNP
Omeasure with chatter	RPVPKONP
Omeasure with sauce(-	OPPPMOUP
Omeat()  #unit	JYNPPPPP
Omeat()  bread()	QRJPTPPP
Omeat()  chatter	XHRPNPPP
Omeat()  cheese()	MSTPMPPP
Omeat()  detail	QPRPMPPP
Omeat()  dish()	LUJPUPPP
Omeat()  fish()	OPWPJPPP
Omeat()  food2	KTTPNPPP
Omeat()  food3	NNXPMPPP
Omeat()  grain()	ORNPQPPP
Omeat()  measure	QOSPMPPP
Omeat()  sauce()	ORTPKPPP
Omeat()  sauce(-	OVOPLPPP
Omeat()  soup()	MSLPTPPP
Omeat()  unknown1	PNMPTPPP
Omeat()  unknown2	YFQPPPPP
Omeat()  unknown3	PMOQSPPP
Omeat()  vegetable()	MQYPIPPP
Omeat() ^ ^	VONPNPPP
Omeat() and chatter	ULPOPPPP
Omeat() and egg()	VJQPNPPP
Omeat() and food3	PPOPQPPP
Omeat() and meat()	POIPYPPP
Omeat() and nut()	PNWPKPPP
Omeat() and potato()	QMLPVPPP
Omeat() comma chatter	UITOPPPP
Omeat() comma cheese()	PQIPVPPP
Omeat() comma detail	QMRPOPPP
Omeat() comma fruit()	NOTPOPPP
Omeat() comma potato()	NNXPLPPP
Omeat() comma vegetable()	ONNPUPPP
Omeat() with bean()	PPMPSPPP
Omeat() with chatter	ULQOOPPP
Omeat(-  meat-)	OLVOROOO
Omeat(-  meat--	PXNOMOOO
Omilk()  chatter	UNOOOPPP
Omilk()  detail	PJRPSPPP
Omilk()  fruit()	PPSPMPPP
Omilk()  measure	PRPPMPPP
Omilk()  unknown1	PRNOQPPP
Omilk() and a	PULPOPPP
Omilk(-  milk-)	OSTOOOOO
Omilk(-  milk--	PSPPMPPP
Omilk-)  fruit()	PVPPJPPP
Onut()  #unit	OTRPKPPP
Onut()  chatter	TLQOPPPP
Onut()  energy	OTQPLPPP
Onut()  fruit(-	UKPPPPPP
Onut()  sauce(-	OUMPOPPP
Onut()  unknown3	SMQPOPPP
Onut() ^ ^	NSQPOPOP
Onut() and #exact	PNRPPPPP
Onut() comma chatter	QKNPUPPP
Onut() with a	PNSPOPPP
Oother() ^ ^	ORTOLPPP
Oother(-  other-)	PUMPOPPP
Opotato()  #exact	PQNPQPPP
Opotato()  chatter	RQSNNOPP
Opotato()  detail	PLRPNUPP
Opotato()  dish()	LSNPSPPP
Opotato()  meat()	NMVPPPPP
Opotato()  sauce()	PZOPHPPP
Opotato()  sauce(-	OWPPLOPP
Opotato()  vegetable()	PRSPKPPP
Opotato() with sauce()	PMPPSPPP
Opotato(-  potato-)	QYQOKNOO
Opotato(-  potato--	MUMPSOPP
Opowder()  chatter	ULQPPPPP
Opowder()  food2	PUKPPPPP
Opowder()  snack()	NTPPPOPP
Opowder()  unknown3	VKOPPPPP
Opowder() ^ ^	UFUPQPPP
Opowder(-  powder--	OWOOMOOO
Osandwich()  cereal()	ULPPPPPP
Osandwich()  detail	PNUPMPPP
Osandwich()  food3	SLOPRPPP
Osandwich() ^ ^	UHOPTPPP
Osandwich() and cafe()	LTPPPPPP
Osandwich(-  sandwich-)	ROPOTOOO
Osandwich(-  sandwich--	OTMOTOOO
Osandwich(- and sandwich--	MTSOMPPP
Osandwich-) and a	PMOPUPPP
Osandwich--  sandwich-)	PNOOWOOO
Osauce()  #02	PWNPKPPP
Osauce()  bread()	PIOPYPPP
Osauce()  chatter	UTGPQPPP
Osauce()  cheese()	PNWPKPPP
Osauce()  dish()	MONPVPPP
Osauce()  energy	NTOPPPPP
Osauce()  food2	LTTPMPPP
Osauce()  fruit()	PUQPJPPP
Osauce()  grain()	MLQPWPPP
Osauce()  measure	QMNPTPPP
Osauce()  meat()	NNWPNPPP
Osauce()  sandwich()	PGOPZPPP
Osauce()  sauce()	ORNPQPPP
Osauce()  sauce(-	UKQPPPPP
Osauce()  unknown1	PPXPHPPP
Osauce()  unknown2	ZLNMOPPP
Osauce()  unknown3	QMTRLPPP
Osauce()  vegetable()	QWLPLPPP
Osauce()  vegetable(-	PUOPMPPP
Osauce() ^ ^	MPQSQPOP
Osauce() and aunit	PLRPSPPP
Osauce() and sauce()	PSKPRPPP
Osauce() and sauce(-	POKPVPPP
Osauce() comma #01	PRNPOPPP
Osauce() comma #exact	PTKPRPPP
Osauce() comma #unit	PTLPPPPP
Osauce() comma vegetable()	PLTPPPPP
Osauce() with chatter	LTQPPPPP
Osauce() with measure	SKWOMPPP
Osauce(-  sauce--	QTMPOPPP
Osauce-) ^ ^	PMOOUPPP
Osauce-) and vegetable()	PSTPJPPP
Oseller  #02	ULPPPOPP
Oseller  #03	VKPPOPPP
Oseller  #unit	PLPPTPPP
Oseller  cafe(-	LUPPPPPP
Oseller  chatter	WLOPOOPO
Oseller  detail	LURPNPPP
Oseller  dish()	KUPPPPPP
Oseller  dish(-	FZPPROPP
Oseller  food3	JWPPPPPP
Oseller  measure	VJPPPPPP
Oseller  sandwich()	LQPPTPPP
Oseller  sandwich(-	KVPPPOPP
Oseller  sweet(-	KUPPPPPP
Oseller  unknown3	JWPPPPPP
Oseller ^ ^	XONOOPNO
Oshake() ^ ^	OOMPVPPP
Oshake(-  shake-)	OTKOTOOO
Oshake-)  #02	PVPPJPPP
Oshake-) ^ ^	OLOPVPPP
Osnack()  #exact	OTNPOPPP
Osnack()  measure	QIQPUPPP
Osnack()  sauce(-	WOOONOOO
Osnack()  unknown2	VJPPPPPP
Osnack() ^ ^	MSMRRPOP
Osnack(-  snack--	OUJPTPPP
Osnack(- and snack--	PWMPMPPP
Osnack-)  detail	PPTPLPPP
Osoup()  grain()	OWNPMPPP
Osoup()  meat()	PPKPUPPP
Osoup()  unknown1	UNNRMPPP
Osoup()  unknown3	RQOPNPPP
Osoup(- and soup--	OUOPMPPP
Osoup-)  chatter	TOPPMPPP
Osoup-) with egg()	PPUPLPPP
Osoup--  soup-)	OMNOYOOO
Ospice()  #unit	PTQPLPPP
Ospice()  #w1	OMUPOPPP
Ospice()  cafe()	ITPPTPPP
Ospice()  cafe(-	PLOPUPPP
Ospice()  chatter	XLMQOPPP
Ospice()  detail	TJRPPPPP
Ospice()  drink()	OULPQPPP
Ospice()  food1	VNMPPPPP
Ospice()  food2	TKQPQPPP
Ospice()  fruit()	PRUPIPPP
Ospice()  grain()	PXHPPPPP
Ospice()  milk()	MRRPPPPP
Ospice()  unknown2	^CPPPPPP
Ospice() ^ ^	ORUQKPPP
Ospice() and food2	ULOPPPPP
Ospice() comma #unit	PNWPLPPP
Ospice(-  spice-)	PNVPOOPP
Osugar()  cafe()	PISPSPPP
Osugar()  chatter	PMQPRPPP
Osugar()  fat()	OTNPOPPP
Osugar()  food3	POVPLPPP
Osugar()  sandwich()	KRPPSPPP
Osugar()  sweet()	SJSPPPPP
Osugar()  unknown2	UKPPPPPP
Osugar()  unknown3	RINPXPPP
Osugar() and fruit()	PMTPOPPP
Osugar() comma chatter	OUQPLPPP
Osugar() with a	PLOPUPPP
Osugar() with chatter	OPTPMPPP
Osugar() with sweet()	UMNPPPPP
Osugar(-  sugar--	NLWPPPPP
Osweet()  #01	PNMPVPPP
Osweet()  #exact	NQKPXPPP
Osweet()  #unit	LVMPRPPP
Osweet()  cafe(-	JTTPNPPP
Osweet()  cheese()	MLVPPRPP
Osweet()  detail	SKSPPOPP
Osweet()  food1	VHSPOPPP
Osweet()  nut()	QNTPMPPP
Osweet()  sandwich()	SMSPMPPP
Osweet()  sauce()	OQSPMPPP
Osweet()  sugar()	PSQPKPPP
Osweet()  sweet(-	SMNPSOPP
Osweet()  unknown1	QMPPRPPP
Osweet()  unknown2	XLOPNPPP
Osweet()  unknown3	SNTPLPPP
Osweet()  vegetable(-	VLNPQPPP
Osweet()  yogurt()	OXJPOPPP
Osweet() ^ ^	PNQPSPOO
Osweet() and a	MUJPUPPP
Osweet() and chatter	LUOPQPPP
Osweet() and food3	VJLPSPPP
Osweet() colon chatter	VJPPPPPP
Osweet() comma detail	SNJPVPPP
Osweet() comma nut()	NRMPSPPP
Osweet() comma unknown3	NXNPMPPP
Osweet() stop chatter	LTQPOPPP
Osweet() with aunit	MSPPPPPP
Osweet() with unknown2	UKPPPPPP
Osweet(-  sweet-)	QQSOPNOO
Osweet(-  sweet--	LSROROOO
Osweet-)  #unit	MRWPJPPP
Osweet--  sweet-)	OMTOSOOO
Ounknown1  #01	KPPPVPPP
Ounknown1  #02	LSPPRPPP
Ounknown1  aunit	UOOPNOPP
Ounknown1  bread()	MOXPLPPP
Ounknown1  chatter	[MOOOONO
Ounknown1  food2	KUPPQPPP
Ounknown1  potato()	XOPPJPPP
Ounknown1  sauce()	MQNPUPPP
Ounknown1  sauce(-	XPOPIPPP
Ounknown1  sweet(-	LPPPTPPP
Ounknown1  unknown1	UNOPNPPP
Ounknown1  unknown2	YNPPJPPP
Ounknown1  unknown3	WOPPLPPP
Ounknown1  vegetable()	UNNPOPPP
Ounknown1 ^ ^	UONOQPNO
Ounknown2  #05	UMOPPOPP
Ounknown2  chatter	_KNONNOO
Ounknown2  cured()	TOOPOPPP
Ounknown2  detail	PLUPPOPP
Ounknown2  dish(-	VLOPPOPP
Ounknown2  drink()	KOVPPPPP
Ounknown2  energy	WJPPOPPP
Ounknown2  fish()	XOOPKPPP
Ounknown2  fruit()	LPTPQPPP
Ounknown2  measure	LLTPUPPP
Ounknown2  nut()	LSPPQPPP
Ounknown2  sauce(-	KSOPSPPP
Ounknown2  spice()	LPTPPPPP
Ounknown2  sugar()	SMPPPPPP
Ounknown2  unknown1	_MJPLOOP
Ounknown2  unknown2	SNSPMOPP
Ounknown2  vegetable()	KTQPPPPP
Ounknown2 and unknown2	JSSPPPPP
Ounknown2 with aunit	XOMONPOO
Ounknown2 with chatter	LRSPOPPP
Ounknown2 with food3	UPOPLPPP
Ounknown2 with meat()	SNPPOPPP
Ounknown3  #01	XKOPOPPP
Ounknown3  #02	YJOPNPPP
Ounknown3  #03	VNNPOPPP
Ounknown3  #04	\\INPNPPP
Ounknown3  #exact	KXNOROOP
Ounknown3  aunit	WNPPLPPP
Ounknown3  bean()	NVOPMPPP
Ounknown3  bread(-	XHPPPPPP
Ounknown3  cafe()	LSNPTPPP
Ounknown3  cereal()	NVNPOPPP
Ounknown3  chatter	_JOONNOO
Ounknown3  cheese()	UJRPOPPP
Ounknown3  cheese(-	MWOPMPPP
Ounknown3  detail	ISQPUPPP
Ounknown3  drink()	TLOPQPPP
Ounknown3  energy	MUOPOPPP
Ounknown3  fat()	RLOUNPPP
Ounknown3  figure	YJNPOPPP
Ounknown3  fish(-	JVPPPPPP
Ounknown3  food1	ULPPPPPP
Ounknown3  food2	HXRPOPPP
Ounknown3  food3	JQYQLPPP
Ounknown3  grain()	WLOOOPPP
Ounknown3  meat()	TMPPQPPP
Ounknown3  nut()	PUOMNPPP
Ounknown3  sandwich()	ITNPUPPP
Ounknown3  sandwich(-	LUOPQPPP
Ounknown3  sauce(-	RNTPNPPP
Ounknown3  shake(-	MTPPPPPP
Ounknown3  soup()	IWQPOPPP
Ounknown3  sugar()	IRLRWPPP
Ounknown3  sweet(-	QMPPRPPP
Ounknown3  unknown1	ZGQPOPPP
Ounknown3  unknown2	TNQPOPPP
Ounknown3  vegetable()	KURPOPPP
Ounknown3 and a	LVPPOPPP
Ounknown3 and food3	UKPPPPPP
Ounknown3 and spice()	LNVPPPPP
Ounknown3 and sweet()	UKPPPPPP
Ounknown3 and vegetable()	LSRPPPPP
Ounknown3 comma #02	LVOPPPPP
Ounknown3 comma #exact	NUOPOPPP
Ounknown3 comma a	MVNPPPPP
Ounknown3 comma chatter	\\JMOOOOO
Ounknown3 comma dish(-	MUOPOPPP
Ounknown3 stop #exact	LUPPPPPP
Ounknown3 stop #w0	SNOPPPPP
Ounknown3 stop chatter	VLPPNPPP
Ounknown3 with #unit	RQKPRPPP
Ounknown3 with chatter	MVOPPPPP
Ounknown3 with sweet()	VLPPOPPP
Ounknown3 with sweet(-	TPPPLPPP
Ounknown3 with unknown3	QLOPTPPP
Ovegetable()  #0/00	OWOPKPPP
Ovegetable()  #01	PXQPHPPP
Ovegetable()  #exact	PTPPMPPP
Ovegetable()  #unit	OZLPMPPP
Ovegetable()  #w0	PSJPSPPP
Ovegetable()  bean()	OJYPNPPP
Ovegetable()  bread()	PKMPYPPP
Ovegetable()  chatter	YNNOMOPO
Ovegetable()  cheese(-	PVOPKPPP
Ovegetable()  detail	QJWPNPPP
Ovegetable()  dish()	MJKP_PPP
Ovegetable()  drink()	NUPPNPPP
Ovegetable()  egg()	OLUPPPPP
Ovegetable()  egg(-	PTNPOPPP
Ovegetable()  food1	XHPPQPPP
Ovegetable()  fruit()	NSSPNPPP
Ovegetable()  measure	RZIPLPPP
Ovegetable()  meat()	LNVPPPPP
Ovegetable()  potato()	URMPMPPP
Ovegetable()  sandwich()	NFMP_PPP
Ovegetable()  sandwich(-	PMPPTPPP
Ovegetable()  sauce()	OWMPNPPP
Ovegetable()  sauce(-	OVNPNPPP
Ovegetable()  unknown1	VQONMPPP
Ovegetable()  unknown2	WLMPPPPP
Ovegetable()  unknown3	NLVPQPPP
Ovegetable()  vegetable()	POWPLPPP
Ovegetable()  vegetable(-	PTRPJPPP
Ovegetable() ^ ^	PXLRMPOO
Ovegetable() and aunit	OXJPOPPP
Ovegetable() and bread()	OXMPLPPP
Ovegetable() and chatter	RTOPLPPP
Ovegetable() and cheese()	NPVPMPPP
Ovegetable() and energy	PSNPPPPP
Ovegetable() and food2	SITPPPPP
Ovegetable() and grain(-	PLTPPPPP
Ovegetable() and measure	XIPPPPPP
Ovegetable() and potato(-	PVKPOPPP
Ovegetable() and snack()	PWIPPPPP
Ovegetable() and snack(-	PUKPPPPP
Ovegetable() and spice()	QLUPOPPP
Ovegetable() and vegetable(-	OVNPNPPP
Ovegetable() colon vegetable()	LPNPVPPP
Ovegetable() comma #exact	OLYPMPPP
Ovegetable() comma #unit	PWLPNPPP
Ovegetable() comma chatter	QNTPMPPP
Ovegetable() comma detail	NGRPZPPP
Ovegetable() comma dish()	PLOPUPPP
Ovegetable() comma fish(-	PMVPNPPP
Ovegetable() comma grain()	PWLPMPPP
Ovegetable() comma vegetable()	NPXPLPPP
Ovegetable() with a	TKOPRPPP
Ovegetable() with bread()	PKQPUPPP
Ovegetable() with chatter	SNPPPPPP
Ovegetable() with food3	TKPPQPPP
Ovegetable() with measure	PYGPPPPP
Ovegetable(-  vegetable-)	MWUOMNNN
Ovegetable(-  vegetable--	OWIOSPPP
Ovegetable(- with vegetable-)	OULPQPPP
Ovegetable-)  dish()	PONPTPPP
Ovegetable-) and vegetable(-	PLMPXPPP
Oyogurt()  #w1	NNVPMPPP
Oyogurt()  cereal()	OOVPLPPP
Oyogurt()  chatter	JWOPPPPP
Oyogurt() ^ ^	QTOOMPPP
Oyogurt() and fruit()	PMSPPPPP
Oyogurt(-  yogurt--	OZLOMOOO
Oyogurt-) ^ ^	JSRPQPPP
P#01  banana	OOSPPPPP
P#01  corn	PTLPPPPP
P#01  donne	UMOPOPPP
P#01  go	ULPPPPPP
P#01  lemon	TLPPPPPP
P#01  mochi	PLTPPPPP
P#01  nest	VMOPOPPP
P#01  pav	PQOPPPPP
P#01  pita	PKUPPPPP
P#01  roll	UMPPNPPP
P#01  t	VKOPOPPP
P#02  #02	TPPPPPLP
P#02  biscuit	VJQPOPPP
P#02  carrot	PLTPPPPP
P#02  dumpling	PSNPPPPP
P#02  egg	QKSPQPPP
P#02  frozen	PKVPPPPP
P#02  mandu	PWIPPPPP
P#02  more	VKOPPPPP
P#02  nos	WLOPOPPP
P#02  orange	RKSPPPPP
P#02  pav	PKVPPPPP
P#02  pod	VJPPPPPP
P#02  rasher	TKQPPPPP
P#02  seed	YHPPPPPP
P#02  spicy	OPLPUPPP
P#02  spray	VKPPOPPP
P#02  t	VJPPPPPP
P#02  tender	KUPPPPPP
P#02  ula	UKPPPPPP
P#02  wrap	RLSPOPPP
P#02 colon #01	TPPPRKOP
P#02 with coconut	OTMPPPPP
P#03 colon #02	UPPPPNMP
P#04  cooky	LTPPPPPP
P#04  my	LPSPQPPP
P#04 colon 50%	PPMPSPPP
P#exact  #02	QNPPPTNP
P#exact  #exactg	SPPPPRLP
P#exact  #w2	PUPPPLPP
P#exact  arugula	PNRPPPPP
P#exact  baked	JRTPPPPP
P#exact  brewed	LTPPPPPP
P#exact  buttery	UKPPPPPP
P#exact  chewy	UKPPPPPP
P#exact  chia	PMSPPPPP
P#exact  chilled	SMPPPPPP
P#exact  cooked	LTRPOPPP
P#exact  diet	PXHPPPPP
P#exact  dry	PLTPPPPP
P#exact  each	UNOPOPPP
P#exact  fresh	NMVPPPPP
P#exact  frothy	SMPPPPPP
P#exact  gravy	PSMPPPPP
P#exact  greek	OKVPPPPP
P#exact  homemade	KUPPPPPP
P#exact  juicy	TLPPPPPP
P#exact  jumbo	PRTPPJPP
P#exact  onion	PTLPPPPP
P#exact  pepper	WJOPPPPP
P#exact  pillowy	QOPPPPPP
P#exact  podded	NNTPPPPP
P#exact  port	UKPPPPPP
P#exact  protein	UOLPQPPP
P#exact  raw	MOUPPPPP
P#exact  ready	NRPPPPPP
P#exact  roasted	NVLPPPPP
P#exact  rump	PNSPPPPP
P#exact  sauerkraut	MTOPPPPP
P#exact  sauteed	OULPPPPP
P#exact  semi	MNUPPPPP
P#exact  serving	OMPPPUPP
P#exact  skinless	PPJWPPPP
P#exact  slow	KUPPPPPP
P#exact  sour	MTNPPPPP
P#exact  soy	PLUPPPPP
P#exact  steaming	SMPPPPPP
P#exact  sticky	UKPPPPPP
P#exact  sugar	XLMPPPPP
P#exact  sunny	VJPPPPPP
P#exact  syrup	UKPPPPPP
P#exact  tangy	TLPPPPPP
P#exact  toasted	NSOPPPPP
P#exact  unsweetened	OLUPPPPP
P#exact  warm	SMPPPPPP
P#exact  water	PKUPPPPP
P#exact  whole	RTQPPNLP
P#exact  wholemeal	MUOPPPPP
P#exact  yogurt	PLUPPPPP
P#unit  a	VPPPPJPP
P#unit  baguette	PUKPPPPP
P#unit  bright	TNPPPPPP
P#unit  buttered	MVNPOPPP
P#unit  charred	ULPPPPPP
P#unit  chickpea	PSOPPPPP
P#unit  chocolate	PULPPPPP
P#unit  chunky	TLPPPPPP
P#unit  cold	WKOPPPPP
P#unit  cooked	NOTPPPPP
P#unit  energy	OOPPPOUO
P#unit  espresso	PMSPPPPP
P#unit  extra	JQUPPPPP
P#unit  from	TMPPPPPP
P#unit  his	ROPPPPPP
P#unit  icecream	PMSPPPPP
P#unit  large	PVPPPMMP
P#unit  oat	PKWPOPPP
P#unit  pizza	MTOPPPPP
P#unit  salmon	PLUPPPPP
P#unit  seaweed	PUKPPPPP
P#unit  spicy	LMWPPPPP
P#unit  store	MVOPPPPP
P#unit  thin	PVMPOOPP
P#unit  vinaigrette	PMSPPPPP
P#w0  #w1	UPPPPMNP
P#w0  egg	PKUPPPPP
P#w0  lemon	PMTPPPPP
P#w0  lemonade	NNUOPPPP
P#w0  milk	NOVONPPP
P#w0  noodle	UOMOQPPP
P#w0  platter	TPOPNPPP
P#w0  rice	RNJOVPPP
P#w0  roll	TLPPPPPP
P#w0  strength	JROPUPPP
P#w1  batata	PLTPPPPP
P#w1  energy	PPPPUQMN
P#w1  ripe	VNMPPPPP
P#w1  roll	TNPPOPPP
P#w2  tomato	SMSPMPPP
P^  #unitclove	PTPPPLPP
P^  #unitfinger	OTPPPLPP
P^  #unitpot	PUPPPLPP
P^  #w0a	MMPPPWPP
P^  #w0split	ONPPPTPO
P^  30%	TLPPPPPP
P^  5	TLPPPPPP
P^  amul	LTPPPPPP
P^  arugula	VJPPPPPP
P^  aunitside	TPPPPLPP
P^  avocado	UKPPPPPP
P^  b	VJPPPPPP
P^  banana	LUPPPPPP
P^  benedict	TLPPPPPP
P^  bfast	VJPPPPPP
P^  bison	MSPPPPPP
P^  blood	TLPPPPPP
P^  bourke	LTPPPPPP
P^  brandy	UKPPPPPP
P^  burnt	UKPPPPPP
P^  candy	TLPPPPPP
P^  celestial	LTPPPPPP
P^  cereal	LTPPPPPP
P^  champagne	UKPPPPPP
P^  chippy	LTPPPPPP
P^  club	KUPPPPPP
P^  combo	KUPPPPPP
P^  compose	LTPPPPPP
P^  cooky	TLPPPPPP
P^  costco	TLPPPPPP
P^  crisp	NSPPPOPP
P^  crispy	JVPPPPPP
P^  ctr	MTPPPPPP
P^  cu	LUPPPPPP
P^  cutting	SMPPPPPP
P^  dabba	WIPPPPPP
P^  dinner	VJPPPPPP
P^  double	MTPPPPPP
P^  elevense	UKPPPPPP
P^  extra	KUPPPPPP
P^  fish	LUPPPPPP
P^  foam	VKPPPPPP
P^  free	SMPPPPPP
P^  fried	NSPPPPPP
P^  fry	JVPPPPPP
P^  full	KUPPPPPP
P^  girl	ULPPPPPP
P^  grande	MNPPPUPP
P^  graze	LTPPPPPP
P^  gs	HXPPPPPP
P^  gujju	LTPPPPPP
P^  half	TLPPPPPP
P^  harmless	LTPPPPPP
P^  hoesik	UKPPPPPP
P^  homemade	RNPPPPPP
P^  hong	KUPPPPPP
P^  innocent	KUPPPPPP
P^  inside	KUPPPPPP
P^  item	UPPPPKPP
P^  jar	OVPPPKPP
P^  kena	SMPPPPPP
P^  kind	LTPPPPPP
P^  konbini	LTPPPPPP
P^  layover	ULPPPPPP
P^  leftover	VJPPPPPP
P^  london	LTPPPPPP
P^  louisa	KUPPPPPP
P^  madeleine	VJPPPPPP
P^  manner	KUPPPPPP
P^  marigold	KUPPPPPP
P^  meal	ULPPPPPP
P^  medium	NNPPPTPP
P^  mint	UKPPPPPP
P^  mon	TLPPPPPP
P^  mr	UKPPPPPP
P^  mtr	LTPPPPPP
P^  nashta	TLPPPPPP
P^  natto	MSPPPPPP
P^  new	TLPPPPPP
P^  noodle	MSPPPPPP
P^  office	UKPPPPPP
P^  olive	UKPPPPPP
P^  omad	TLPPPPPP
P^  open	LTPPPPPP
P^  pack	NWPPPLPP
P^  pad	MSPPPPPP
P^  pan	LTPPPPPP
P^  payday	UKPPPPPP
P^  playmade	MSPPPPPP
P^  prof	TLPPPPPP
P^  protein	SNPPOPPP
P^  quest	NSPPPPPP
P^  raw	NUNPPOPP
P^  red	VKPPPPPP
P^  regular	OMPPPTPP
P^  rokeby	MSPPPPPP
P^  roll	LTPPPPPP
P^  saffola	LTPPPPPP
P^  sage	TLPPPPPP
P^  sahur	UKPPPPPP
P^  saw	UKPPPPPP
P^  scroll	LTPPPPPP
P^  shady	UKPPPPPP
P^  sheet	MUPPPOPP
P^  short	WIPPPPPP
P^  small	TMPPPOOP
P^  soft	KUPPPPPP
P^  soup	IWPPPPPP
P^  sour	VKPPPOPP
P^  steak	KUPPPPPP
P^  sticky	MSPPPPPP
P^  sunday	RNPPPPPP
P^  surf	LTPPPPPP
P^  sweet	ULPPPPPP
P^  tall	MOPPPUPP
P^  tea	UKPPPPPP
P^  tricep	SMPPPPPP
P^  tuna	NNUPPPPP
P^  twice	LTPPPPPP
P^  twining	LTPPPPPP
P^  upper	LTPPPPPP
P^  vegetarian	KUPPPPPP
P^  warm	JVPPPPPP
P^  wholefood	SMPPPPPP
P^  wine	SMPPPPPP
P^  yupdduk	MSPPPPPP
P^  zi	SMPPPPPP
P^  \u4e0a\u73ed\u6478	TLPPPPPP
P^  \u591c	VJPPPPPP
P^  \u5988\u5988	UKPPPPPP
P^  \u5c0f\u9f99\u867e	UKPPPPPP
P^  \u663c	UKPPPPPP
P^  \uc57c\uc2dd	TLPPPPPP
P^ with a	UPPPPLPP
Pa  big	VJPPPPPP
Pa  bowl	NTPPPLRP
Pa  cafe	KUPPPPPP
Pa  cereal	VJPPPPPP
Pa  crackling	TLPPPPPP
Pa  deep	WJPPPPPP
Pa  double	UKQPPPPP
Pa  extra	VLOPPPPP
Pa  fastfood	TPMPOPPP
Pa  free	WIPPPPPP
Pa  frozen	LSRPPPPP
Pa  full	ULPPPPPP
Pa  go	LPPPTPPP
Pa  kaiser	MMVPPPPP
Pa  microwave	LTPPPPPP
Pa  mugful	UKPPPPPP
Pa  nana	LTPPPPPP
Pa  nip	UKPPPPPP
Pa  nonfat	NVNPOOPP
Pa  orange	MUOPOPPP
Pa  papad	PKUPPPPP
Pa  pasta	TLOPPPPP
Pa  peach	NWKPPPPP
Pa  pickle	UNMPPPPP
Pa  pineapple	LTPPPPPP
Pa  plain	JOWPPPPP
Pa  poached	OTMPPPPP
Pa  pork	PRNPPPPP
Pa  potato	MMTPRPPP
Pa  rice	WLNPPPPP
Pa  schmear	UKPPPPPP
Pa  second	WKPPOPPP
Pa  simple	SMPPPPPP
Pa  sliced	NUMPPPPP
Pa  sub	OMUPNPPP
Pa  sugar	OMUPPPPP
Pa  sunny	PSNPPPPP
Pa  ting	KVOPPPPP
Pa  warm	WJOPPPPP
Palcohol()  #02size	PPPPPTLP
Palcohol()  b	KPPPVPPP
Palcohol()  battered	PNLPVPPP
Palcohol()  dry	TOIPSPPP
Palcohol()  iced	VONONPPP
Palcohol()  no	KPPPUPPP
Palcohol()  peach	PNTPNPPP
Palcohol()  syrup	PPIPWPPP
Palcohol() and raisin	PMMPVPPP
Palcohol() comma #w0half	TPPPPNOP
Palcohol() comma white	PNVPLPPP
Palcohol() with a	UPPPPKPP
Palcohol() with lime	PSMPPPPP
Palcohol() with white	PMVPMPPP
Palcohol-)  #02	VPPPOPKP
Palcohol-)  black	PNVPLPPP
Palcohol-)  figure	JPPPVPPP
Palcohol-)  lime	PMLPWPPP
Palcohol-)  water	PNLPVPPP
Palcohol-) and aunitbit	WPPPPIPP
Paunit  #02	PTPPPLPP
Paunit  #w3	LQPPPPSP
Paunit  brown	MUOPPPPP
Paunit  buttery	ULPPPPPP
Paunit  cold	UMNPPPPP
Paunit  creamy	VKPPPPPP
Paunit  crisp	LVPPOPPP
Paunit  glass	NLPPPURP
Paunit  golden	VLOPPPPP
Paunit  grated	MTOPPPPP
Paunit  hot	LUPPPPPP
Paunit  orange	OUMPPPPP
Paunit  rice	RRLPPPPP
Paunit  slow	TLPPPPPP
Paunit  spicy	TLPPPPPP
Paunit  tomato	VLNPPPPP
Paunit with pepperoni	PMTPPPPP
Pbean()  #02	PPPPPTLP
Pbean()  #exactg	PPPPPMTP
Pbean()  sweet	PUNPLPPP
Pbean()  \u82b1	MOPPUPPP
Pbean() and cheese	PONPTPPP
Pbean() comma dried	PPLPUPPP
Pbean(-  bean	OMKPYPPP
Pbean(-  sambal	PVPPJPPP
Pbean-)  #unitcup	PPPPPQKT
Pbread()  #0/001	NOOPUPOP
Pbread()  #01	RPPPPHVP
Pbread()  #02	NPPPPLWP
Pbread()  #unititem	PPPPPKVP
Pbread()  #unitslice	PPPPPLUP
Pbread()  #w0half	OPOPOMWO
Pbread()  cabbage	PJOPWPPP
Pbread()  chicken	POVPLPPP
Pbread()  egg	PWNPKPPP
Pbread()  iced	PULPOPPP
Pbread()  peanut	PVNPLPPP
Pbread()  salad	PUPPLPPP
Pbread()  scooped	NNXPLPPP
Pbread() and a	NPPPPSPP
Pbread() and fried	TQMPNPPP
Pbread() comma large	OPNPUPNP
Pbread() comma wholemeal	PLXPLPPP
Pbread() with avocado	PSMPPPPP
Pbread() with egg	PLUPOPPP
Pbread() with jam	MSPPPPPP
Pbread() with white	PRNPOPPP
Pbread-)  #01	PPPPPIWP
Pbread-)  #02	OPPPOG[P
Pbread-) with melted	PLNPVPPP
Pbread-) with tofu	PVJPPPPP
Pbread--  kaya	PPTPLPPP
Pcafe()  #02	OPPPRVJP
Pcafe()  #05	VPNPMPOP
Pcafe()  #unitshot	PPUPPPKP
Pcafe()  #w2	OPVPQNNP
Pcafe()  bean	RNMPSPPP
Pcafe()  drink	LPPPTPPP
Pcafe()  hot	NPUPNPPP
Pcafe()  large	PPPPMPUP
Pcafe()  latte	PNPPRPPP
Pcafe()  less	OPTPMPPP
Pcafe()  liqueur	PPMPSPPP
Pcafe()  medium	PPNPMKZP
Pcafe()  nonfat	NPTPOPPP
Pcafe()  orange	PPLPTPPP
Pcafe()  sugarfree	MOXRJPPP
Pcafe()  tea	PLPPTPPP
Pcafe()  unsweetened	NPUPMPPP
Pcafe()  whole	POVPLPNP
Pcafe() comma black	PNUPMPPP
Pcafe() with milk	NXOPMPPP
Pcafe() with nondairy	PNNPTPPP
Pcafe-)  #02	PPRPTPJP
Pcafe-)  #03	VPPPOPKP
Pcafe-)  #04	MPUPOOPP
Pcafe-)  #unitpump	PPWPPKNP
Pcafe-)  #w0half	UPOPPQLP
Pcafe-)  almond	PNUPLPPP
Pcafe-)  bagel	PUPPLPPP
Pcafe-)  brewed	VPKPOPPP
Pcafe-)  caramel	PPLPTPPP
Pcafe-)  cherry	PMVPMPPP
Pcafe-)  gao	JPRPUPPP
Pcafe-)  grande	OPOPOOTP
Pcafe-)  halfsugar	NPSPOPPP
Pcafe-)  hot	MPVPMPPP
Pcafe-)  lowsugar	MPSPQPPP
Pcafe-)  m	SONPPPPP
Pcafe-)  no	WPOPJPPP
Pcafe-)  nonfat	NPXPKPPP
Pcafe-)  small	PPPPNNTP
Pcafe-)  splash	PPPPOUMP
Pcafe-)  sugarfree	MOXOMPPP
Pcafe-)  tall	PPOPMNVP
Pcafe-)  unsweetened	NOOQTPPP
Pcafe-) and a	XPPPPHPP
Pcafe-) with cream	PSMPPPPP
Pcafe-) with soy	PJWPPPPP
Pcereal()  #unittablespoon	PPPPPKUP
Pcereal()  milk	PSLPQPPP
Pcereal() and honey	PKPPUPPP
Pcereal() with boiling	MOTPPPPP
Pcereal() with hot	PLUPOPPP
Pcereal() with milk	PTMPPPPP
Pcereal() with vegetable	PMTPOPPP
Pcereal-)  #unitcup	PPPPPLUP
Pcereal-) with milk	OTMPOPPP
Pcereal-) with nonfat	OWMPNPPP
Pchatter  #04	MOOPSPSO
Pchatter  #exactg	KPPPPVPQ
Pchatter  #exactml	RPPPOMSO
Pchatter  #unitcup	JOOPPUSQ
Pchatter  #unitladle	PPPPPNRP
Pchatter  #w0a	RPOPPNOS
Pchatter  #w0shared	LPPPPVNQ
Pchatter  #w0split	KPPPPUNS
Pchatter  #w0three	RPOPPNUK
Pchatter  #w1size	MOPPPWNP
Pchatter  #w5	VNPPPNOO
Pchatter  almond	LULPSPPP
Pchatter  apple	RRMPPPPP
Pchatter  aunitbit	SPPPPQMP
Pchatter  aunitside	WPPPPMNN
Pchatter  baked	PMOPTPPP
Pchatter  banana	ZGOPPPPP
Pchatter  berry	KSRPOPPP
Pchatter  biryani	UKPPPPPP
Pchatter  bowl	TOPPNMSP
Pchatter  braised	LOUPOPPP
Pchatter  broth	MPOVOPPP
Pchatter  butter	SMMOTPPP
Pchatter  casserole	JRSPPPPP
Pchatter  cauliflower	NTOPPPPP
Pchatter  cherry	UOMPPPPP
Pchatter  cheshire	SMPPPPPP
Pchatter  chili	TOIPUPPP
Pchatter  cocoa	SONPPPPP
Pchatter  coffee	KXMPPPPP
Pchatter  cucumber	JXOPPPPP
Pchatter  dip	UONOOPPP
Pchatter  dry	PRMPRPPP
Pchatter  eggnog	LTPPPPPP
Pchatter  fat	MPOOUPPP
Pchatter  figure	PNOOUOOO
Pchatter  grape	KVPPOPPP
Pchatter  green	NQKPWPPP
Pchatter  grilled	LUPPOPPP
Pchatter  gummy	TLSPMPPP
Pchatter  honey	TNMPQPPP
Pchatter  hot	UKPPQPPP
Pchatter  iced	JTRPQPPP
Pchatter  icing	KUNSPPPP
Pchatter  jo	VLOPOPPP
Pchatter  juice	VNNPOPPP
Pchatter  kimchi	UMLPSPPP
Pchatter  krispykreme	KVPPPPPP
Pchatter  lemon	TLPOPPPP
Pchatter  lettuce	QLTPPPPP
Pchatter  lowsugar	PPKPVPPP
Pchatter  made	MPPPSPPP
Pchatter  matcha	TMOPPPPP
Pchatter  milk	TMTNNPPP
Pchatter  minestrone	LTPPPPPP
Pchatter  mini	JWPPPPPP
Pchatter  mom	LPPPTPPP
Pchatter  munchy	UKPPPPPP
Pchatter  oyster	ULOPPPPP
Pchatter  papaya	KQTPQPPP
Pchatter  peach	ULRPNPPP
Pchatter  pepperoni	QOVPJPPP
Pchatter  pie	TMPPPPPP
Pchatter  piece	KOOPPTRP
Pchatter  plain	NTPPOPPP
Pchatter  pork	OMTPPPPP
Pchatter  president	MPPPSPPP
Pchatter  protein	NSPPPPPP
Pchatter  pumpkin	JPVPPPPP
Pchatter  rajma	KUPPPPPP
Pchatter  rice	KTQORPPP
Pchatter  roasted	OPSPOPPP
Pchatter  roti	TJOPSPPP
Pchatter  salmon	IVNPSPPP
Pchatter  salted	NPLPVPPP
Pchatter  scoop	MPPPRPSP
Pchatter  shrimp	KUPPPPPP
Pchatter  slice	JPPPOTSP
Pchatter  spicy	SPNPOPPP
Pchatter  spinach	QTLPPPPP
Pchatter  temperature	MPPPSPPP
Pchatter  toast	WLOOOPPP
Pchatter  vegetable	UPKPRPPP
Pchatter  watermelon	LSNPSPPP
Pchatter  whole	KORPQSPP
Pchatter comma #01	OPPPPLUP
Pchatter comma #02	SOPPPMRP
Pchatter stop #w0half	OPPPPPJV
Pchatter with aunitbowl	KOPPPWOP
Pchatter with aunitpinch	XPPPPIPP
Pchatter with coffee	TRJPPPPP
Pchatter with egg	SMOPQPPP
Pchatter with extra	RPNPPPPP
Pchatter with mango	PTLPPPPP
Pchatter with milk	OKWPPPPP
Pchatter with olive	OTMPPPPP
Pcheese()  #w0half	RPOPOMUN
Pcheese()  added	WPPPIPPP
Pcheese()  baked	UNMPQPPP
Pcheese()  dressing	PPTPLPPP
Pcheese()  filled	JPPPVPPP
Pcheese()  flavored	KPPPUPPP
Pcheese()  mike	OPTPMPPP
Pcheese()  salad	PKPPUPPP
Pcheese()  slice	PPPPWPJP
Pcheese() comma #w0half	PPPPPPKV
Pcheese() with a	IPPPTSPP
Pcheese(-  cheese	POJPXPPP
Pcheese-) comma hard	PPKPUPPP
Pcured()  #02	PPPPPMTP
Pcured()  #exactg	PPPPOKWO
Pcured()  avocado	PLPPUPPP
Pcured()  cheese	PMQPRPPP
Pcured()  fried	PUOPLPPP
Pcured()  gravy	PMPPSPPP
Pcured()  neep	PUOPMPPP
Pcured()  sauerkraut	OTQPKPPP
Pcured-) comma cooked	PPUPLPPP
Pdetail  #05	NOOPPPPU
Pdetail  #exactg	RPPPPMTN
Pdetail  #w0half	MPVPPNOP
Pdetail  a	MOPPQQSP
Pdetail  added	LPPPUPPP
Pdetail  beansprout	PUOPMPPP
Pdetail  beef	NPMPTPPP
Pdetail  black	PLNPVPPP
Pdetail  bread	VNPPLPPP
Pdetail  butter	MUMORPPP
Pdetail  by	MPPPSPPP
Pdetail  cabbage	OMRPSPPP
Pdetail  carrot	QNMPSPPP
Pdetail  cauliflower	PMOPTPPP
Pdetail  cherry	PMOPUPPP
Pdetail  chicken	NQPPQPPP
Pdetail  egg	LTQNQPPP
Pdetail  eggplant	PPLPTPPP
Pdetail  fish	SMNPSPPP
Pdetail  fried	OWKPOPPP
Pdetail  granola	PMPPSPPP
Pdetail  green	PLMPXPPP
Pdetail  hot	SMQOQPPP
Pdetail  iced	NOXQJPPP
Pdetail  juice	WPPPIPPP
Pdetail  large	PPNPMPUQ
Pdetail  m	VPOPKPPP
Pdetail  mango	MULPRPPP
Pdetail  milk	OUMOPPPP
Pdetail  pav	OUOPNPPP
Pdetail  peanut	PRIPVPPP
Pdetail  pork	PSFPXPPP
Pdetail  sambal	OTNPOPPP
Pdetail  sesame	OQMPTPPP
Pdetail  soup	LSQPPPPP
Pdetail  soy	POJPWPPP
Pdetail  sweet	NLMPYPPP
Pdetail  tofu	OSMPQPPP
Pdetail  tomato	OLPPTPPP
Pdetail  trimmed	NPMPVPPP
Pdetail  tuna	PQNPRPPP
Pdetail  turkey	VKOPQPPP
Pdetail  vanilla	PPMPTPPP
Pdetail  vegetable	MTPPOPPP
Pdetail  water	VMMPQPPP
Pdetail  weight	TPOPMPPP
Pdetail  white	OQIPVPPP
Pdetail  yolk	OPNPSPPP
Pdetail and white	NPLPVPPP
Pdetail colon nonfat	PPLPUPPP
Pdetail comma #exactg	LPPPPQVN
Pdetail comma peeled	PPMPTPPP
Pdetail comma prepared	LPOPUPPP
Pdetail comma thick	OPMPTPPP
Pdetail stop #exactg	OPPPPOTN
Pdetail stop milk	PLPPUPPP
Pdetail with butter	ORKPTPPP
Pdetail with cheese	ONNPTPPP
Pdetail with oil	PNMPUPPP
Pdetail with syrup	PNSPPPPP
Pdetail with whole	OMMPXOPP
Pdetail with yogurt	PLTPOPPP
Pdish()  #02	NPPPSKTP
Pdish()  #03	NPPPNNWP
Pdish()  #05	VPPPMPNP
Pdish()  #exactg	RPPPPKTP
Pdish()  #w0half	QPWPNKPO
Pdish()  #w1	KPPPOPWP
Pdish()  daikon	PLWPNPPP
Pdish()  filled	RPPPOPPP
Pdish()  fried	OUKPQPPP
Pdish()  item	VPPPMPNP
Pdish()  lamb	POVPKPPP
Pdish()  less	MPTPOPPP
Pdish()  marinara	PLQPSPPP
Pdish()  mini	SONPKPTP
Pdish()  plate	OPOPXOLP
Pdish()  pork	PPTPLPPP
Pdish()  regular	OPKPLO[P
Pdish()  restaurant	TPPPLPPP
Pdish()  rice	TPTPHPPP
Pdish()  salad	PTPPLPPP
Pdish()  salmon	MSSPMPPP
Pdish()  simmered	UOOPMPPP
Pdish()  skewer	TPPPLPPP
Pdish()  skillet	NONPUPPP
Pdish()  skinless	OOPVLPPP
Pdish()  small	TPRPNMPO
Pdish()  spicy	LPWPNPPP
Pdish()  tuna	PPUPKPPP
Pdish()  vegetable	SPMPQPPP
Pdish() and rice	PTPPLPPP
Pdish() comma chicken	PLSPQPPP
Pdish() comma energy	PPPPOOUM
Pdish() comma georgia	UOMPOPPP
Pdish() comma no	KPPPUPPP
Pdish() comma rice	PMOPTPPP
Pdish() comma topped	KPPPUPPP
Pdish() with a	LPPPOUPP
Pdish() with bean	PNMPUPPP
Pdish() with cheese	OXNPKPPP
Pdish() with coconut	PSMPPPPP
Pdish() with curtido	LUOPPPPP
Pdish() with extra	LQOPTPPP
Pdish() with fried	PWJPPPPP
Pdish() with peanut	PKVPPPPP
Pdish() with pickled	PJVPPPPP
Pdish() with rice	OKSPSPPP
Pdish() with salad	PWKPNPPP
Pdish(-  bhaat	PTRPKPPP
Pdish(-  chicken	PNKPWPPP
Pdish(-  dal	OKLPZPPP
Pdish(-  dry	PPUPKPPP
Pdish(-  jalebi	PTPPLPPP
Pdish(-  omelette	PUPPKPPP
Pdish(-  pizza	LPSPRPPP
Pdish(-  rice	PTUPHPPP
Pdish(-  salad	MVQPLPPP
Pdish(-  toast	PSSPJPPP
Pdish(- and cheese	PLPPUPPP
Pdish(- and gravy	PUPPKPPP
Pdish(- and potato	PVPPJPPP
Pdish(- and vegetable	PUSPIPPP
Pdish(- with toast	OLOPWPPP
Pdish-)  #04	TPOPMPPP
Pdish-)  #w0half	POUPOLRO
Pdish-)  #w0split	PPPPOPNS
Pdish-)  air	LUPPOPPP
Pdish-)  ayam	PKPPTPPP
Pdish-)  box	OPOPUPNP
Pdish-)  brown	OMUPOPPP
Pdish-)  cooked	XOJPOPPP
Pdish-)  cup	POPPIPXP
Pdish-)  dry	LOVPOPPP
Pdish-)  egg	PSSPJPPP
Pdish-)  extra	UNOPNPPP
Pdish-)  falafel	PMTPOPPP
Pdish-)  fishcake	PUNPMPPP
Pdish-)  frozen	ZMKPNPPP
Pdish-)  ginger	PVMPMPPP
Pdish-)  homemade	SPQPMPPP
Pdish-)  jacket	PLPPTPPP
Pdish-)  kale	PLUPOPPP
Pdish-)  mac	PWPPJPPP
Pdish-)  margherita	POMPTPPP
Pdish-)  meal	KPPPVPPP
Pdish-)  miso	PVLPNPPP
Pdish-)  nduja	POMPTPPP
Pdish-)  no	TPOPNPPP
Pdish-)  pasta	PLOPUPPP
Pdish-)  peda	POWPKPPP
Pdish-)  pepperoni	PNTPNPPP
Pdish-)  plate	SPPPSOLP
Pdish-)  pork	PNTPNPPP
Pdish-)  potato	PPVPJPPP
Pdish-)  ready	VOOPLPPP
Pdish-)  regular	PPLPONWP
Pdish-)  salmon	PNKPWPPP
Pdish-)  sauce	SRPPKPPP
Pdish-)  set	HPOPZPPP
Pdish-)  skinless	LOOWOPPP
Pdish-)  spicy	NPSPOPPP
Pdish-)  steamed	NNUPOPPP
Pdish-)  stirfry	SLMPUPPP
Pdish-)  tomato	PMTPOPPP
Pdish-)  vegetable	RQSPJPPP
Pdish-)  white	NQUPLPPP
Pdish-)  zi	UNOPOPPP
Pdish-) and a	LPPPOVPP
Pdish-) and pork	PTPPMPPP
Pdish-) colon #02	NPOPPWMP
Pdish-) comma a	OPPPOLVP
Pdish-) comma cheese	PPMPSPPP
Pdish-) comma egg	PTMPOPPP
Pdish-) comma ingredient	UPMPOPPP
Pdish-) comma no	NPPPRPPP
Pdish-) comma small	OPOPPONV
Pdish-) comma steamed	OKXPOPPP
Pdish-) with bamboo	PVJPPPPP
Pdish-) with consomme	NUNPPPPP
Pdish-) with cook	NPNPTPPP
Pdish-) with cranberry	PMTPPPPP
Pdish-) with extra	WPLPMPPP
Pdish-) with fried	PYGPOPPP
Pdish-) with garlic	PVKPOPPP
Pdish-) with light	PPKPVPPP
Pdish-) with luncheon	PVKPPPPP
Pdish-) with pepper	PIWPPPPP
Pdish-) with pulled	PNRPPPPP
Pdish-) with sesame	PSMPPPPP
Pdish-) with soy	PYIPOPPP
Pdish-) with tomato	OMUPNPPP
Pdish-) with up	UPMPMPPP
Pdish--  ayam	PXPPHPPP
Pdish--  dry	PPYPHPPP
Pdish--  meat	PPSPMPPP
Pdish--  mutton	PPSPMPPP
Pdish--  rice	PVPPKPPP
Pdish--  vegetable	PPUPLPPP
Pdish-- and pea	PHPPYPPP
Pdish-- with chicken	PQVPJPPP
Pdrink()  can	OPPPKPUP
Pdrink()  chestnut	OPKPVPPP
Pdrink()  coconut	PNVPLPPP
Pdrink()  cracker	PLPPTPPP
Pdrink()  iced	NMKO[PPP
Pdrink()  key	PPUPKPPP
Pdrink()  only	TPPPMPPP
Pdrink()  strawberry	PMKPXPPP
Pdrink()  watermelon	POVPKPPP
Pdrink()  zero	LNPPVPPP
Pdrink() and a	UPPPPLPP
Pdrink-)  #02	PPPPTPLP
Pdrink-)  boiled	UPKPPPPP
Pdrink-)  mango	PLVPNPPP
Pdrink-)  sweet	NOVPLPPP
Pdrink-)  zero	MPMPWPPP
Pdrink-) and a	UPPPPLPP
Pdrink-) comma not	IPSPSPPP
Pegg()  #01	PPPPPKVP
Pegg()  #exactg	PPPPPVJP
Pegg()  #w0half	OPOPUPMP
Pegg()  beef	PPSPMPPP
Pegg()  cracked	UPOPLPPP
Pegg()  fried	OMPPUPPP
Pegg()  gravy	PPIPWPPP
Pegg() and feta	PULPNPPP
Pegg() with cheese	PMOPTPPP
Pegg() with ham	PULPPPPP
Pegg-)  #unitslice	PPPPPWIP
Pegg-)  bacon	PNUPNPPP
Pegg-)  pork	PLOPUPPP
Pegg-)  toast	PVPPJPPP
Pegg-)  yolk	NPLPWPPP
Pegg-) and roasted	PKPPVPPP
Pegg-) comma scrambled	OPLPUPPP
Pegg-) with light	PPLPTPPP
Pegg-) with spinach	PWJPOPPP
Penergy  #exactg	UPPPPLPP
Pfat()  #unitteaspoon	PPPPPMTP
Pfat()  marmite	PTPPLPPP
Pfat-)  shrimp	PLOPVPPP
Pfigure  day	NOOPTPPP
Pfigure  figure	JWPPPPPP
Pfigure  layer	LOPPUPPP
Pfigure  topping	ISUPPPPP
Pfish()  #unitcup	PPPPPUKP
Pfish()  avocado	PJMPYPPP
Pfish()  boil	KPPPUPPP
Pfish()  brown	PXMPKPPP
Pfish()  corn	PHNPZPPP
Pfish()  mayonnaise	PNLPVPPP
Pfish()  rice	PWPPJPPP
Pfish()  salad	PMPPSPPP
Pfish()  shrimp	PPSPMPPP
Pfish()  spread	JPPPVPPP
Pfish() with basil	POLPUPPP
Pfish() with bread	PLOPUPPP
Pfish() with lemon	OPNPTPPP
Pfish(- with springwater	OONPTPPP
Pfish-)  #02	OPPPONTP
Pfish-)  #03	OPPPONTP
Pfish-)  chili	PRSPKPPP
Pfish-) comma papadum	PKUPPPPP
Pfood1  feta	PPKPUPPP
Pfood1  piece	LPPPSPRP
Pfood1  roasted	PPVPKPPP
Pfood2  #exactg	PPPPOLUP
Pfood2  at	SPOPNPPP
Pfood2  baked	VPNPLPPP
Pfood2  burrito	UKPPPPPP
Pfood2  egg	RLVPMPPP
Pfood2  grape	WIOPQPPP
Pfood2  jelly	PPSPMPPP
Pfood2  march	MPPPTPPP
Pfood2  milk	PNMPUPPP
Pfood2  onion	PTRPKPPP
Pfood2  only	IPOPYPPP
Pfood2  pork	OPLPUPPP
Pfood2  rice	ONPPSPPP
Pfood2  seed	PPLPTPPP
Pfood2  side	MPPPTOPP
Pfood2  vegetable	OOTPOPPP
Pfood2 comma #02	SPPPPJSP
Pfood2 comma skinless	PPMNUPPP
Pfood2 with all	LPUPOPPP
Pfood2 with blanket	MOMPXPPP
Pfood2 with cheese	PONPTPPP
Pfood2 with horseback	MPPPTPPP
Pfood3  #01	QPPPRSJP
Pfood3  #02	OPSPTMMP
Pfood3  #unitcup	UPPPPKQP
Pfood3  #w2	POPPVMOP
Pfood3  bacon	SKNSPPPP
Pfood3  barbecue	OPLPUPPP
Pfood3  bean	NOJPYPPP
Pfood3  butter	PTQPKPPP
Pfood3  chicken	PMLPWPPP
Pfood3  coconut	POUPMPPP
Pfood3  filled	TPPPMPPP
Pfood3  flour	POMPUPPP
Pfood3  from	RPPPNPPP
Pfood3  lou	PPMPSPPP
Pfood3  made	UPPPLPPP
Pfood3  onion	PTOPNPPP
Pfood3  potato	PRMPQPPP
Pfood3  raw	PPUPLPPP
Pfood3  rice	RSPPKPPP
Pfood3  soy	PKNPWPPP
Pfood3  style	IPPPXPPP
Pfood3  sugarfree	KPRPSPPP
Pfood3  tomato	PPLPTPPP
Pfood3  zucchini	PPTPLPPP
Pfood3 colon #01	OPPPWKOP
Pfood3 comma #w0half	OPPPPNUN
Pfood3 comma chicken	POUPLPPP
Pfruit()  #01size	PPPPNNUP
Pfruit()  #02	TPPPMMQP
Pfruit()  #03	MPPPNUPP
Pfruit()  #exactkg	HPPPOPZP
Pfruit()  #exactlb	NPPPOPSP
Pfruit()  banana	PLRPRPPP
Pfruit()  black	PVOPKPPP
Pfruit()  cheese	PPPPPPPP
Pfruit()  chia	PSMPPPPP
Pfruit()  chocolate	POLPUPPP
Pfruit()  cinnamon	PJPPWPPP
Pfruit()  cream	PNKPWPPP
Pfruit()  drink	LPPPUPPP
Pfruit()  figure	VOPPLPPP
Pfruit()  honey	PTQPKPPP
Pfruit()  jam	PIKP^PPP
Pfruit()  jelly	PNLPVPPP
Pfruit()  juice	PNMPUPPP
Pfruit()  kinako	OUPPLPPP
Pfruit()  kiwi	PWNPKPPP
Pfruit()  latte	PVPPKPPP
Pfruit()  lime	PMNPUPPP
Pfruit()  mango	PMLPXPPP
Pfruit()  parmesan	PLQPSPPP
Pfruit()  peel	LPOPUPPP
Pfruit()  salad	PMMPVPPP
Pfruit()  salsa	PKNPWPPP
Pfruit()  season	VPPPKPPP
Pfruit()  shortcake	PPNPSPPP
Pfruit()  soda	PNLPVPPP
Pfruit()  tea	OKNPXPPP
Pfruit() and fruitcake	PKPPUPPP
Pfruit() colon #01	MPPPONWP
Pfruit() comma a	WPPPPJPP
Pfruit() comma fresh	PPTPLPPP
Pfruit() comma frozen	OOTPNPPP
Pfruit() comma short	SPMPOPPP
Pfruit() comma simple	VPMPNPPP
Pfruit() comma skinon	SPSPJPPP
Pfruit() comma sliced	UPLPPPPP
Pfruit() with sour	OTNPOPPP
Pfruit-)  durian	PMNPUPPP
Pfruit-)  jam	PJNPXPPP
Pfruit-) with juice	POUPLPPP
Pgrain()  #exactg	RPPPOLNT
Pgrain()  #unitbowl	PPPPPLVN
Pgrain()  #w0half	OPRPSKUL
Pgrain()  #w1	NPPPPRMT
Pgrain()  been	KPVPOPPP
Pgrain()  cooked	LOXPMPPP
Pgrain()  egg	PSPPMPPP
Pgrain()  ezme	NUOPNPPP
Pgrain()  milk	PKMPXPPP
Pgrain()  noodle	POHPZPPP
Pgrain()  salad	PLOPUPPP
Pgrain()  small	PPOPONVO
Pgrain()  soup	PNUPNPPP
Pgrain()  uncooked	MPUPNPPP
Pgrain()  wine	POLPUPPP
Pgrain() comma partially	NPPPSPPP
Pgrain() with mushroom	PKPPVPPP
Pgrain() with raisin	PLOPUPPP
Pgrain() with tuna	PTLPPPPP
Pgrain(-  rice	QRLPSPPP
Pgrain-)  #01	PPPPPKUP
Pgrain-)  #unitbowl	PPPPPMUN
Pgrain-)  ayam	PVMPMPPP
Pgrain-)  broth	PPUPKPPP
Pgrain-)  chicken	PVOPLPPP
Pgrain-)  cooked	LPUPOPPP
Pgrain-)  sausage	PNLPVPPP
Pgrain-) comma baked	PPKPVPPP
Pgrain-) comma cooked	PPVPJPPP
Pgrain-) comma long	MPMPVPPP
Pgrain-) comma short	MPOPTPPP
Pgrain-) comma white	PPLPTPPP
Pgrain-) with rao	PTNPNPPP
Pmeasure  #03	NPPPWOMP
Pmeasure  #w0half	RPPPPLSP
Pmeasure  #w1	TPPPPNOP
Pmeasure  apple	ROOPQPPP
Pmeasure  bacon	PNNPTPPP
Pmeasure  bowl	PLOOMRSS
Pmeasure  bread	MUPPNPPP
Pmeasure  cheese	TLSPMPPP
Pmeasure  coated	UPPPLPPP
Pmeasure  crust	OONOVPPP
Pmeasure  egg	PPKPVPPP
Pmeasure  filled	UPPPLPPP
Pmeasure  from	TPOPMPPP
Pmeasure  ginger	PSRPKPPP
Pmeasure  iced	MQQPQPPP
Pmeasure  meatball	PPLPTPPP
Pmeasure  plate	OOPPMPRT
Pmeasure  regular	PTPPPLPP
Pmeasure  up	LPPPTPPP
Pmeasure  vanilla	PPVPKPPP
Pmeasure  white	PNJPXPPP
Pmeasure comma torn	OPUPMPPP
Pmeasure with cheese	PLUPOPPP
Pmeat()  #05	NPPPNPTP
Pmeat()  #exactg	OPPPOLWO
Pmeat()  #unitbowl	PPPPPTLP
Pmeat()  #unitcup	PPPPPULP
Pmeat()  #unitpiece	PPPPPJWP
Pmeat()  #unitslice	PPPPPIWP
Pmeat()  all	LPVPNPPP
Pmeat()  avocado	PLQPSPPP
Pmeat()  cabbage	PUPPKPPP
Pmeat()  carrot	PQRPMPPP
Pmeat()  clear	OPPPRPPP
Pmeat()  cucumber	PUMPNPPP
Pmeat()  cutlet	OPJPYPPP
Pmeat()  dinner	KPPPUPPP
Pmeat()  enchilada	POMPTPPP
Pmeat()  filling	VPOPLPPP
Pmeat()  flavored	JPPPWPPP
Pmeat()  kimchi	PTPPLPPP
Pmeat()  milanesa	POLPUPPP
Pmeat()  ragu	PPLPTPPP
Pmeat()  roti	PTPPLPPP
Pmeat()  sauce	PPKPUPPP
Pmeat()  shank	PPLPUPPP
Pmeat()  shio	PSSPJPPP
Pmeat()  skinless	OPPULPPP
Pmeat()  slice	PPOPWMNO
Pmeat()  small	PPPPOMUP
Pmeat()  tomato	PLMPVPPP
Pmeat()  vegetable	PMPPSPPP
Pmeat()  yolk	OPUPLPPP
Pmeat() and pork	POKPWPPP
Pmeat() and potato	PKPPUPPP
Pmeat() and sweet	PTOPMPPP
Pmeat() comma skinon	PPLPTPPP
Pmeat() comma vegetable	PMNPVPPP
Pmeat(-  chicken	PTOPNPPP
Pmeat-)  #01	PPPPOJWP
Pmeat-)  #02	PPPPOF\\P
Pmeat-)  baked	NSQPNPPP
Pmeat-)  chicken	PPMPSPPP
Pmeat-)  kofte	PPSPNPPP
Pmeat-)  leg	MOOPUPPP
Pmeat-)  red	MPUPMPPP
Pmeat-)  rice	PJNPXPPP
Pmeat-) comma coated	NPIPYPPP
Pmeat-) with hot	OLRPTPPP
Pmeat-) with potato	PRNPPPPP
Pmeat-) with rice	PKPPVPPP
Pmilk()  banana	PTQPKPPP
Pmilk()  sugar	PQSPMPPP
Pmilk() comma nonfat	PPTPLPPP
Pmilk-)  #exactml	PPPPPKVP
Pmilk-) colon 1%	OONPTPPP
Pmilk-) colon 2%	OPNPTPPP
Pmilk-) comma whole	NPMPVPOP
Pnut()  aunithandful	OPPPOOTP
Pnut()  curry	POLPUPPP
Pnut()  green	PTPPLPPP
Pnut()  msw	MSPPPPPP
Pnut()  stirfry	PMPPTPPP
Pnut()  sugar	PPLPTPPP
Pnut() comma dry	PLTPPPPP
Pnut-)  almond	PMOPUPPP
Pnut-)  peanut	PPTPMPPP
Pnut-)  pork	PNLPVPPP
Ppotato()  #exactg	PPPPPMSP
Ppotato()  energy	PPPPPPJV
Ppotato()  icecream	PPKPUPPP
Ppotato-) comma fresh	OPKPVPPP
Ppotato-) with gravy	PUPPLPPP
Psandwich()  animal	NPUPNPPP
Psandwich()  crisp	PTPPMPPP
Psandwich()  grilled	PKVPPPPP
Psandwich()  jr	LNOPXPPP
Psandwich()  meal	LPPPTPPP
Psandwich()  medium	SPRPLTKP
Psandwich()  pita	PNLPVPPP
Psandwich()  sixinch	PPOPMPTP
Psandwich()  steak	PPLPUPPP
Psandwich() comma beef	PMVPMPPP
Psandwich() comma fastfood	OPLPVPPP
Psandwich() comma small	ONVPPNOP
Psandwich() with multigrain	PPRPOPPP
Psandwich() with wheat	OPLPVPPP
Psandwich() with white	OOJPXPPP
Psandwich(-  egg	SOSPLPPP
Psandwich(- with cheese	PNVPLPPP
Psandwich(- with egg	PUNPMPPP
Psandwich(- with toast	ONNPVPPP
Psandwich-)  chicken	PNSPOPPP
Psandwich-)  corn	PTQPKPPP
Psandwich-)  egg	PLUPOPPP
Psandwich-)  iced	PUMPNPPP
Psandwich-)  meal	HPPPYPPP
Psandwich-)  no	MPUPNPPP
Psandwich-)  sixinch	PPPPOOSP
Psandwich-)  special	MOOPUPPP
Psandwich-) comma #w0half	NPOPOQUN
Psandwich-) comma cheddar	PNNPTPPP
Psandwich-) with barbecue	PLTPPPPP
Psandwich-) with biscuit	NONPUPPP
Psandwich-) with fry	PTLPPPPP
Psandwich-) with grilled	PNRPPPPP
Psandwich-) with salad	PVMPMPPP
Psandwich-) with sourdough	OOUPNPPP
Psandwich-) with wheat	NPLPVPPP
Psandwich-- with sub	PPUPLPPP
Psauce()  #01	PPPPPTLP
Psauce()  #02	QPPPOUKP
Psauce()  #exactg	OPPPOQNS
Psauce()  cheese	POSPNPPP
Psauce()  chicken	PQGPXPPP
Psauce()  duck	POMPTPPP
Psauce()  glazed	PNNPUPPP
Psauce()  pea	PKPPVPPP
Psauce()  rice	PLNPWPPP
Psauce()  rioja	PLMPWPPP
Psauce()  sauce	PNOPTPPP
Psauce()  scooped	VOOPLPPP
Psauce()  small	PPPPOTKS
Psauce()  wheat	OOMPUPPP
Psauce() and aunitside	LPPPPTPP
Psauce() with a	MPPPOUPP
Psauce(- and half	PNNPTPPP
Psauce-)  #exactg	PPPPPRKT
Psauce-)  #unitslice	PPPPPSKS
Psauce-)  caper	PVOPLPPP
Psauce-)  rice	PTRPJPPP
Psauce-) and onion	PLKPZPPP
Psauce-) with a	UPPPPLPP
Pseller  #03	LPPPMQVP
Pseller  #04	MPPPVOOP
Pseller  #05	MOOPVPOP
Pseller  #unitpiece	OPPPTPMP
Pseller  #w0half	NPPPPMVP
Pseller  chicken	PPLPUPPP
Pseller  mini	OLOPUSNP
Pseller  no	KPPPUPPP
Pseller  sixinch	PPPPUOMP
Pseller  small	JPPPUSNP
Pseller  sweet	PNOPTPPP
Pshake()  #exactg	OPPPUPMP
Pshake()  banana	PNUPMPPP
Pshake(-  milk	PUPPLPPP
Pshake-)  #exactg	OPPPVQJO
Pshake-)  chocolate	POWPJPPP
Pshake-)  iced	PKSPRPPP
Pshake-) comma nonfat	PPMPSPPP
Pshake-) with whole	OPNPUOPP
Psnack()  apple	OUNPNPPP
Psnack()  cheese	PRUPIPPP
Psnack()  chicken	PNWPKPPP
Psnack()  corn	PMVPMPPP
Psnack() and cheese	PSPPMPPP
Psnack(-  salad	PPXPHPPP
Psnack-)  chip	PMPPTPPP
Psnack-)  chipotle	OOVPLPPP
Psnack-)  pack	OPOPOPTP
Psnack-)  peanut	PUNPMPPP
Psnack-)  tomato	PKWPOPPP
Psnack-) comma cinnamon	PNNPTPPP
Psnack-) comma salted	PPLPTPPP
Psoup()  #unititem	PPPPPTLP
Psoup()  boiled	QVJPOPPP
Psoup()  chicken	PPSPMPPP
Psoup()  level	MPWPMPNP
Psoup()  no	TPPPMPPP
Psoup()  noodle	TORPJPPP
Psoup()  rice	PUQPJPPP
Psoup()  soup	WRMRHPPP
Psoup()  spicy	OLZPKPPP
Psoup()  \u8d70\u8471	LOOWNPPP
Psoup()  \u91cc	SPPPNPPP
Psoup() comma beef	PLUPOPPP
Psoup() with rice	OMTPPPPP
Psoup() with sliced	PLUPPPPP
Psoup(-  noodle	QOVPKPPP
Psoup(-  soup	OONPTPPP
Psoup-)  #01	PPPPPXIP
Psoup-)  #w0half	NPLPPWRM
Psoup-)  ayam	PNLPVPPP
Psoup-)  chicken	PQTPKPPP
Psoup-)  cup	PPPPLPUP
Psoup-)  dry	MNVPOPPP
Psoup-)  lobster	PLNPVPPP
Psoup-)  rice	PTPPMPPP
Psoup-)  soup	MNNPVPPP
Psoup-)  spice	NOVPNPPP
Psoup-)  tofu	PLUPOPPP
Psoup-)  tomato	PNWPKPPP
Psoup-) and oyster	PTPPMPPP
Psoup-) comma egg	PKVPPPPP
Psoup-) with ajitama	PLTPPPPP
Psoup-) with nasi	PMSPPPPP
Psoup--  soup	QPUPKPPP
Pspice()  beef	PPIPWPPP
Pspice()  chicken	PLLPXPPP
Pspice()  chocolate	PPMPSPPP
Pspice()  dressing	PPLPUPPP
Pspice()  level	OPLPVPOP
Pspice()  mayonnaise	PPIPXPPP
Pspice()  oatmeal	PNPPRPPP
Pspice()  pork	PPMPSPPP
Pspice()  rice	PLKPYPPP
Pspice()  tea	NLOPWPPP
Pspice()  tofu	PPKPUPPP
Pspice() with bread	OUMPPPPP
Pspice-)  beer	PNMPUPPP
Psugar()  butter	PLMPWPPP
Psugar()  cream	PSPPMPPP
Psugar()  energy	JPQPUPNR
Psugar()  iced	NNNUQPPP
Psugar()  milk	PPLPTPPP
Psugar()  roasted	PMNPUPPP
Psugar()  soaked	TLPPPPPP
Psugar()  soy	PMNPTPPP
Psugar()  toast	PKPPUPPP
Psugar()  yoajung	UOPPLPPP
Psugar() and brown	PNNPTPPP
Psugar() with a	LPPPWMPP
Psugar() with cake	VONPMPPP
Psugar-)  #02	PPPPPSNP
Psugar-)  lavosh	OTOPNPPP
Psweet()  #01	PPPPPKVP
Psweet()  #02	TPPPOKRP
Psweet()  #unititem	PPPPPOQP
Psweet()  anko	PNUPMPPP
Psweet()  banana	PNJPXPPP
Psweet()  bangkit	MOOPUPPP
Psweet()  base	NPOPSPPP
Psweet()  big	OPPPVOKP
Psweet()  blueberry	PMUPOPPP
Psweet()  caramel	PPUPKPPP
Psweet()  chocolate	POUPLPPP
Psweet()  cold	PMMPVPPP
Psweet()  double	PNMPUPPP
Psweet()  dripping	TPPPMPPP
Psweet()  energy	PPPPPOVK
Psweet()  finger	NPOPWPMO
Psweet()  flavored	SPOPNPPP
Psweet()  homemade	TPPPLPPP
Psweet()  iced	PNQPRPPP
Psweet()  jam	PVOPKPPP
Psweet()  mini	ONQPJPXP
Psweet()  pack	OPPPWPJP
Psweet()  pepper	PPMPSPPP
Psweet()  protein	OONPSPPP
Psweet()  red	OMVPNPPP
Psweet()  sea	POMPTPPP
Psweet()  single	UPPPKPPP
Psweet()  small	OPPPNKYP
Psweet()  sour	OPMPTPPP
Psweet()  strawberry	PNUPMPPP
Psweet()  top	HPPPXPPP
Psweet()  topping	JPPPVPPP
Psweet()  watermelon	PMTPOPPP
Psweet()  white	PPVPJPPP
Psweet() and salt	PPMPSPPP
Psweet() and salty	OOLPVPPP
Psweet() comma a	NPPPPSOP
Psweet() comma energy	PPPPPNUN
Psweet() comma individual	NPPPSPPP
Psweet() comma lemon	PKWPNPPP
Psweet() comma lentil	PNNPTPPP
Psweet() comma mini	NQUPOONP
Psweet() comma pistachio	PLUPOPPP
Psweet() comma plain	NNWPMPPP
Psweet() comma vanilla	PPMPSPPP
Psweet() with bath	UOMPOPPP
Psweet() with chocolate	PNMPVPPP
Psweet() with custard	ONTPOPPP
Psweet() with lemon	PVKPPPPP
Psweet() with peanut	PTMPOPPP
Psweet() with syrup	OUNPOPPP
Psweet(-  tea	PUPPKPPP
Psweet(- with peanut	PTPPLPPP
Psweet-)  #01	OPPPOKXP
Psweet-)  #02	VPPPQLNP
Psweet-)  bar	MPPPWPMP
Psweet-)  black	KPXPMPPP
Psweet-)  brown	PMUPOPPP
Psweet-)  chocolate	POUPKPPP
Psweet-)  creamer	PLPPTPPP
Psweet-)  custard	OOWPJPPP
Psweet-)  double	LOWPNPPP
Psweet-)  dough	LOOPVPPP
Psweet-)  grass	PMNPUPPP
Psweet-)  green	PKUPPPPP
Psweet-)  lemon	PMVPNPPP
Psweet-)  oat	PJNPXPPP
Psweet-)  orange	PNVPLPPP
Psweet-)  pack	PPPPMPTP
Psweet-)  peanut	PLWPMPPP
Psweet-)  pie	PPLPUPPP
Psweet-)  red	POVPLPPP
Psweet-)  sea	POLPUPPP
Psweet-)  set	YPPPGPPP
Psweet-)  sleigh	LPPPTPPP
Psweet-)  sweet	PMTPOPPP
Psweet-)  taro	PMVPMPPP
Psweet-)  whole	PPOPMPTP
Psweet-) comma rice	PHZPOPPP
Psweet-) comma small	OPOPOMWO
Psweet-) comma toasted	PPTPMPPP
Psweet-) comma unsweetened	PPJPVPPP
Psweet-) comma vanilla	OPWPJPPP
Psweet-) with banana	PKUPPPPP
Psweet-) with berry	OVKPPPPP
Psweet-) with icing	ONVPMPPP
Psweet-) with lemon	OLUPPPPP
Psweet-) with vanilla	PUKPPPPP
Psweet-) with youtiao	PSNPPPPP
Psweet--  cheese	PPVPJPPP
Psweet--  red	PPWPJPPP
Punknown1  #01	TPPOVKLP
Punknown1  #02	PPPOVOLP
Punknown1  #exactg	LPPPPUOP
Punknown1  #w2	QPPPPSLP
Punknown1  a	UPPPRJPP
Punknown1  added	KPORTPPP
Punknown1  aunitcan	SPPPPMPP
Punknown1  bread	KPPUPPPP
Punknown1  bun	PPNNTPPP
Punknown1  butter	LNOTSPPP
Punknown1  cheese	LPNTSPPP
Punknown1  crisp	VLPPOPPP
Punknown1  drink	VPPLNPPP
Punknown1  fat	NPOUNPPP
Punknown1  fried	PNLVOPPP
Punknown1  icecream	TPPLPPPP
Punknown1  over	LPPPTPPP
Punknown1  potato	WOPJPPPP
Punknown1  rice	SMMTOPPP
Punknown1  shell	JPPWPPPP
Punknown1  sour	ONOUPPPP
Punknown1  topping	KPPUPPPP
Punknown1  \u5976	NPPSOPPP
Punknown1  \u8981	TPOMPPPP
Punknown1  \u9999	MPOSPPPP
Punknown1 comma onion	VMMPPPPP
Punknown1 stop #01	QPPPTLOP
Punknown1 stop fried	PLPPUPPP
Punknown2  #02	VPPPPNLP
Punknown2  #03	VPPPPNLP
Punknown2  #exactkg	WPPPPLNP
Punknown2  cheese	MOPUPPPP
Punknown2  crust	KPPTRPPP
Punknown2  egg	POKUPPPP
Punknown2  energy	ZPPPPNKM
Punknown2  milk	VLPNPPPP
Punknown2  pumpkin	VJPPPPPP
Punknown2  slice	NPPPQROP
Punknown2  soup	SMPPPPPP
Punknown2  spiced	ULPPPPPP
Punknown2  sweet	MSMPSPPP
Punknown2  vegetable	NPUPMPPP
Punknown2  water	SPLOSPPP
Punknown2 with a	KPPPPVPP
Punknown3  #03	TPPPTLMP
Punknown3  #04	WOOPPMOP
Punknown3  #w1	VPPPPMNP
Punknown3  #w3	UOPPNLRP
Punknown3  apple	NUOPNPPP
Punknown3  banana	LUOPPPPP
Punknown3  boiled	UKPPPPPP
Punknown3  bowl	JPPPRRSP
Punknown3  bread	WOMPNPPP
Punknown3  cabbage	PSSPJPPP
Punknown3  cheese	RNLPUPPP
Punknown3  chicken	SMMPSPPP
Punknown3  coffee	QLPPSPPP
Punknown3  congee	UJPPQPPP
Punknown3  egg	OQLPSPPP
Punknown3  energy	RPPPOLSP
Punknown3  grilled	RNSPLPPP
Punknown3  item	IPPPRUQP
Punknown3  kimchi	PLNPVPPP
Punknown3  lemon	ULMPRPPP
Punknown3  mango	PJOPWPPP
Punknown3  pack	IPPPRTQP
Punknown3  peanut	PMMRTPPP
Punknown3  potato	PTPPLPPP
Punknown3  smoked	PMNPUPPP
Punknown3  spicy	JOOSVPPP
Punknown3  sugar	PNJPXPPP
Punknown3  sugarfree	NSPSLPPP
Punknown3  touch	UPPPQLOP
Punknown3  tuna	PNMPUPPP
Punknown3  \u83dc	LNRPUPPP
Punknown3 with brussel	SMOPPPPP
Pvegetable()  #01	PPPPOROP
Pvegetable()  #exactlb	MPPPNPUO
Pvegetable()  #unitbowl	PPPPPRLR
Pvegetable()  #unitslice	PPPPPVJP
Pvegetable()  #w0half	ORNPOVLP
Pvegetable()  #w1	UPPPPOMP
Pvegetable()  apple	PLOPVPPP
Pvegetable()  avocado	PUPPKPPP
Pvegetable()  basil	PQMPSPPP
Pvegetable()  brioch	PLNPUPPP
Pvegetable()  carrot	PRRPLPPP
Pvegetable()  cheese	PTRPJPPP
Pvegetable()  club	KPPPVPPP
Pvegetable()  corn	PTLPPPPP
Pvegetable()  cup	PPPPTOOP
Pvegetable()  curry	POLPUPPP
Pvegetable()  diluted	UPOPLPPP
Pvegetable()  energy	PPPPPPKU
Pvegetable()  feta	PKQPTPPP
Pvegetable()  fish	PNNPTPPP
Pvegetable()  fried	NNUPOPPP
Pvegetable()  green	PMUPPPPP
Pvegetable()  juice	PMKPXPPP
Pvegetable()  lemon	PVPPKPPP
Pvegetable()  mayonnaise	PQXPGPPP
Pvegetable()  oroshi	OPMPUPPP
Pvegetable()  papaya	PPLPTPPP
Pvegetable()  peanut	PQUPJPPP
Pvegetable()  pesto	PJQPTPPP
Pvegetable()  rabe	OPNPTPPP
Pvegetable()  relish	PMNPUPPP
Pvegetable()  rice	ORTPKPPP
Pvegetable()  roasted	OVMPNPPP
Pvegetable()  salad	PJLPZPPP
Pvegetable()  sesame	PTOPMPPP
Pvegetable()  shelled	NRPPPPPP
Pvegetable()  slaw	POMPUPPP
Pvegetable()  small	PSPPOQKR
Pvegetable()  soy	PUPPKPPP
Pvegetable()  spinach	PLPPTPPP
Pvegetable()  steamed	RSMPMPPP
Pvegetable()  tagliatelle	PKPPVPPP
Pvegetable()  tahini	PTOPMPPP
Pvegetable()  white	PVMPLPPP
Pvegetable()  \u4e1d	NONPVPPP
Pvegetable() and egg	POOPRPPP
Pvegetable() and tomato	PLPPUPPP
Pvegetable() colon carrot	POLPUPPP
Pvegetable() comma #exactg	PPPPPPJW
Pvegetable() comma cheese	POMPTPPP
Pvegetable() comma cooked	NOKPYPPP
Pvegetable() comma cut	LPUPOPPP
Pvegetable() comma filled	LPOPUPPP
Pvegetable() comma green	ONUPOPPP
Pvegetable() comma homemade	OPNPTPPP
Pvegetable() comma raw	PPUPLPPP
Pvegetable() comma roasted	OOTPOPPP
Pvegetable() comma side	URNPPMPO
Pvegetable() comma small	OPOPPSJT
Pvegetable() comma tomato	ORLPTPPP
Pvegetable() comma yellow	PPNPRPPP
Pvegetable() stop no	LPPPTPPP
Pvegetable() stop washed	LPUPPPPP
Pvegetable() with cheese	PQLPSPPP
Pvegetable() with french	PNOPSPPP
Pvegetable() with light	POUPMPPP
Pvegetable() with peel	LPRPSPPP
Pvegetable() with sourdough	OKOPWPPP
Pvegetable() with without	MPPPTPPP
Pvegetable(- with cob	ONOPUPPP
Pvegetable-)  #01	PPPPPULP
Pvegetable-)  #02	PPPPPXIP
Pvegetable-)  #unitglass	PPPPPUKP
Pvegetable-)  #unitslice	PPPPPVKP
Pvegetable-)  chip	PLPPUPPP
Pvegetable-)  cream	PLPPUPPP
Pvegetable-)  curry	PLOPVPPP
Pvegetable-)  lemon	PTOPMPPP
Pvegetable-)  noodle	PPJPVPPP
Pvegetable-)  pea	PRSPKPPP
Pvegetable-)  rice	PTQPLPPP
Pvegetable-)  risotto	PJOPWPPP
Pvegetable-)  salad	PLOPUPPP
Pvegetable-)  soup	OJOPYPPP
Pvegetable-) and black	PNPPSPPP
Pvegetable-) and corn	PKPPUPPP
Pvegetable-) comma cooked	OPMPUPPP
Pvegetable-) comma quartered	PPSPMPPP
Pyogurt()  2%	OPLPVPPP
Pyogurt()  banana	PWLPMPPP
Pyogurt()  greek	PMTPOPPP
Pyogurt()  nonfat	NPLPWPPP
Pyogurt()  orange	PMMPWPPP
Pyogurt()  vanilla	NPSPOPPP
Pyogurt-)  #02	PPPPPULP
Pyogurt-)  #exactg	OPPPRMRP
Pyogurt-)  mango	PKVPPPPP
Pyogurt-)  vanilla	POLPVPPP
Q#0.02  unknown3	MTPPPPPP
Q#01  bean(-	SJRPPPPP
Q#01  bread()	TOPPMPPP
Q#01  cafe()	PSMPPPPP
Q#01  meat()	WMLPPPPP
Q#01size  food2	VLOPPPPP
Q#02  #02	TPPPPPLP
Q#02  chatter	OROPPPPP
Q#02  cured()	TLQPPPPP
Q#02  dish(-	NSMPRPPP
Q#02  egg(-	PNQPRPPP
Q#02  meat(-	PULPPPPP
Q#02  nut()	TPLPPPPP
Q#02  sweet(-	MYKPPPPP
Q#02  unknown2	PTNPOPPP
Q#02 colon #01	TPPPRKOP
Q#03  dish()	PKWPNPPP
Q#03  fruit()	MVMPPPPP
Q#03  spice(-	PKUPPPPP
Q#03 colon #02	UPPPPNMP
Q#04  chatter	PMRPQPPP
Q#04 colon detail	PPMPSPPP
Q#exactg  #exact	SPPPPRLP
Q#exactg  bread()	MYMPOOPP
Q#exactg  cereal(-	PSNPOPPP
Q#exactg  food2	POUONOPP
Q#exactg  measure	PKRONUQO
Q#exactg  milk(-	PULPPPPP
Q#exactg  sandwich(-	OVMPOPPP
Q#exactg  sugar()	WNLOOPPP
Q#exactg  sugar(-	OVKPPPPP
Q#exactg  sweet(-	NTQPNPPP
Q#exactg  yogurt()	PKVPPPPP
Q#exactg and sandwich(-	PTOPNPPP
Q#exactg colon vegetable()	PVKPPPPP
Q#exactg comma detail	QSNPNPPP
Q#exactg comma sweet()	OTOPOPPP
Q#exactg with chatter	IQWPOPPP
Q#exactg with fruit()	PSNPPPPP
Q#exactjin  #02	MNPPPUPP
Q#exactml  #w2	PUPPPLPP
Q#exactml  chatter	ORRPOPPP
Q#exactml  detail	JRUPOPPP
Q#exactml  nut(-	PMSPPPPP
Q#exactml  unknown3	KSSPPPPP
Q#exactoz  detail	MMUQPPPP
Q#exactoz  milk(-	PMTPPPPP
Q#unitbite  a	VPPPPJPP
Q#unitcan  detail	ULOPPPPP
Q#unitcup  detail	MQVOOOPO
Q#unitcup  food2	SMPPPPPP
Q#unitcup  fruit()	PTLPPPPP
Q#unitcup  measure	PTPPPLPP
Q#unitcup  unknown2	UKPPPPPP
Q#unitglass  detail	KWMRPPPP
Q#unititem  detail	QTLPPPPP
Q#unitkatori  dish()	PKUPPPPP
Q#unitpump  detail	OPVOLPPP
Q#unitserving  detail	OSNPPPPP
Q#unitserving  unknown3	ITPTPPPP
Q#unitshot  cafe()	PMSPPPPP
Q#unitshot  detail	KPVPPPPP
Q#unitslice  bread()	OQSPMPPP
Q#unitslice  food2	MNXPNPPP
Q#unitsquare  sweet()	PSMPPPPP
Q#unittablespoon  bread(-	PROPPPPP
Q#unittablespoon  detail	OUNPOPPP
Q#unittablespoon  sauce(-	PKVPPPPP
Q#unittablespoon  unknown3	KZNOOPPP
Q#unittablespoon  yogurt()	PTLPPPPP
Q#unitteaspoon  fat(-	PTLPPPPP
Q#unitteaspoon  sugar()	PLTPPPPP
Q#w0half  bread()	SRMPNPPP
Q#w0half  drink()	NPTOOPPP
Q#w0half  food1	SKPPSPPP
Q#w0half  grain()	TMJPVPPP
Q#w0half  sweet()	NYKPNPPP
Q#w0shared  chatter	VLPPOPPP
Q#w0shared  dish()	UKPPPPPP
Q#w0shared  food2	TPOPNPPP
Q#w0shared with unknown3	TOOPPPPP
Q#w1  chatter	XKOPOPPP
Q#w1  energy	PPPPUQMN
Q#w1  measure	LPPPPPUP
Q#w1  sweet()	OWKPPPPP
Q#w1  unknown3	VKOPPPPP
Q#w2  fruit()	NTOOPPPP
Q#w2  meat()	UJRPPPPP
Q#w2  sugar()	VJPPPPPP
Q#w2  unknown3	RLOPTPPP
Q#w3  unknown3	UMOPOPPP
Q#x2  detail	ONTPPPPP
Q1  dish-)	PPSPMPPP
Q2  dish-)	PPUPLPPP
Q^  #exact	PNPPPUNP
Q^  alcohol()	RNPPPPPP
Q^  alcohol(-	JTPSPOPP
Q^  aunit	ONPPPTPP
Q^  bread()	KWPPPOPP
Q^  cured()	MTOPPPPP
Q^  drink(-	LWOPPOPP
Q^  food3	OUOPONPP
Q^  fruit()	TLPPPPPP
Q^  sandwich()	LUPPPPPP
Q^  seller	QTPPOMPO
Q^  snack()	KVPPPOPP
Q^  soup()	JVPPPPPP
Q^ with a	UPPPPLPP
Q^ with detail	UNNPOPPP
Qa  alcohol()	MUOPPPPP
Qa  alcohol(-	KVOPPPPP
Qa  bread()	OKVPPPPP
Qa  bread(-	OMUPPPPP
Qa  cafe()	RTNPMPPP
Qa  drink(-	RSMPOPPP
Qa  food3	MPUPPPOP
Qa  fruit(-	RKSPPPPP
Qa  grain()	SPOPPMQP
Qa  grain(-	TJRPPPPP
Qa  meat()	SQLPPPPP
Qa  sandwich(-	NPVOMOPP
Qa  sauce()	WKOPPPPP
Qa  seller	KVPPPPPP
Qa  snack()	TISPPPPP
Qa  sweet(-	OVOPNPPP
Qa  vegetable()	TNOPOPPP
Qa  yogurt(-	PULPPPPP
Qabout  #03	KPPPPVPP
Qabout  #04	HPPPPSVP
Qabout  #exact	MPPPPPPT
Qabout  #w4	LOOPPRUP
Qactually  #w2	LPPPPPTP
Qadded  a	KPPPPUPP
Qadded  cured()	NVLOPPPP
Qadded  detail	LTMOTPPP
Qadobo with grain()	PLPPTPPP
Qafter  #w2	VPPPPPKP
Qall  fruit()	UJPPQPPP
Qalmond  #unit	PPPPPKUP
Qalmond  sweet()	PPLPUPPP
Qalmond comma detail	SPRPLPPP
Qalphabet  soup()	TLPPPPPP
Qalphonso  fruit()	PMLPWPPP
Qam  detail	MSPPPPPP
Qamti  dish-)	PTPPLPPP
Qanchovy  soup()	PPKPUPPP
Qany  chatter	KPPTQPPP
Qapple  #unit	SPPPPSJP
Qapple  spice()	PIPPWPPP
Qapprox  energy	PPPPPPLT
Qapricot  #w0	PPPPVPJP
Qare  #w2	TPPPPMOP
Qaround  #w3	VPPPPPLP
Qas  a	TPPPPMOP
Qasahi  detail	OPLPUPPP
Qasize  detail	SKRPPPPP
Qasize  dish(-	MTPPPPPP
Qasize  food2	UMOPPPPP
Qassembled  a	VPPPPJPP
Qat  #01	TPPPPONP
Qat  #02	XPPPPJNP
Qat  #03	UPPPONOP
Qat  #w0	SPPPPONO
Qat  #w2	TPPPPOMP
Qat  aunit	LPPPPTPP
Qat  cafe()	VNMPPPPP
Qat  cheese(-	SMPPPPPP
Qat  detail	VNNPNPPP
Qat  dish()	TNOPPPPP
Qat  dish(-	VNMPOPPP
Qat  energy	LPPPPPYK
Qat  meat()	UPLPPPPP
Qat  seller	SOOPPPPP
Qat  sweet(-	XLMPOPPP
Qat  vegetable()	UMNPPPPP
Qate  #0/00	NOPPPQMV
Qate  #01	LPPPPPTP
Qate  #02	IPPPPQVP
Qate  #03	KPPPPTRP
Qate  #unit	SPPPPMSM
Qate  #w1	JPPPPQUP
Qate  #w2size	PPPPPNSP
Qate  a	LPPPPRRP
Qate  detail	WPKPOPPP
Qate  measure	MOPPPTPP
Qaunitbag  snack()	LUOPOPPP
Qaunitbite  sweet()	UKPPPPPP
Qaunitbite  vegetable()	WIPPPPPP
Qaunitcup  food1	UMPPPPPP
Qaunitcup  food2	UKPPPPPP
Qaunitcup  milk(-	PMTPPPPP
Qaunitcup  spice()	UKPPPPPP
Qaunitglass  alcohol()	LUOPPPPP
Qaunithandful  measure	OWNPOMPP
Qaunithandful  vegetable(-	PKUPPPPP
Qaunitknob  fat()	PLUPPPPP
Qaunitpinch  detail	MSPPPPPP
Qaunitside  dish(-	NVMPPPPP
Qaunitside  vegetable()	NWKPPPPP
Qaunitslice with cured()	PMTPPPPP
Qaunitsplash  drink()	PJVPPPPP
Qaunittablespoon  food2	KUPPPPPP
Qaunittablespoon  nut(-	PJVPPPPP
Qaunitteaspoon  fat()	OUMPOPPP
Qavocado  #w0	OPPPOKXP
Qavocado  grain(-	PLPPTPPP
Qavocado comma detail	PPRPNPPP
Qayam  chatter	LRPPRPPP
Qayam with grain(-	PLTPPPPP
Qbacon  #02	PPPPPKVP
Qbacon  cheese()	PLLPXPPP
Qbacon  sandwich--	SOSPLPPP
Qbagel  food2	ONXPLPPP
Qbakar  bread-)	PPTPLPPP
Qbake comma food2	VPMPNPPP
Qball  cafe(-	PVPPKPPP
Qball  sugar(-	PMNPUPPP
Qbanana  #01	OPPPPMUP
Qbanana  bread()	PLPPTPPP
Qbanana  cafe()	PUQPJPPP
Qbanana  cereal()	PJQPUPPP
Qbanana  chatter	UPPPKPPP
Qbanana  measure	PPTPOSKP
Qbanana  sweet()	PMMPVPPP
Qbar  #exact	SPPPSOKP
Qbar  cafe()	PPUPKPPP
Qbar  detail	TLRPOPPP
Qbar  energy	PPPPOPVK
Qbar  sweet(-	NOVPMPPP
Qbar comma detail	OPUPLPPP
Qbar comma sweet(-	PLUPPPPP
Qbar with sweet()	POLPUPPP
Qbarli  detail	NOMOWPPP
Qbarra and dish-)	PVPPJPPP
Qbean  #02	PPPPPULP
Qbean  #unit	PPPPPUIS
Qbean  dish()	PLNPVPPP
Qbean  grain()	POVPLPPP
Qbean  meat()	PPKPUPPP
Qbean  vegetable()	PMRPSPPP
Qbean comma food2	NOLPWPPP
Qbeef  dish()	POLPUPPP
Qbeef  food1	PPTPLPPP
Qbeef  grain()	PMQPRPPP
Qbeef  sauce()	PPLPTPPP
Qbeef and meat()	POKPWPPP
Qbeef and sauce()	PLPPTPPP
Qbeehoon  dish()	TROPLPPP
Qbeer  figure	IPPPWPPP
Qbeer  fish(-	PNLPVPPP
Qbeet  sauce()	PPJPVPPP
Qbeet  vegetable()	PNPPRPPP
Qbelly  detail	RKUPNPPP
Qberry  energy	PPPPPPKV
Qbetween  chatter	TPPPMPPP
Qbig  cheese()	UKPPPPPP
Qbig  fruit()	VLOPPPPP
Qbiryani  dish-)	PPVPJPPP
Qbiscuit  food1	IPPPXPPP
Qbite  cured()	PMUPNPPP
Qblack and detail	OPMPUPPP
Qblanket  dish()	UKPPPPPP
Qboiling  drink()	SPLOSPPP
Qbone with meat(-	OOLPWPPP
Qboth  detail	KPUPPPPP
Qboth  measure	KPPPOPWP
Qbought  aunit	TPPPPLPP
Qbought  egg()	UKPPPPPP
Qbowl  #exact	OPPPPTKS
Qbowl  chatter	UPMPNPPP
Qbowl  grain()	OPXPIPPP
Qbowl  meat()	PPSPNPPP
Qbowl  meat(-	PNUPMPPP
Qbowl  unknown1	TPMPPPPP
Qbowl  vegetable(-	PKVPOPPP
Qbowl colon #exact	PPPPPTLP
Qbowl colon food1	VPMPOPPP
Qbowl comma measure	OPNPOOVO
Qbowl with fruit()	PMSPPPPP
Qbowl with grain()	PMTPOPPP
Qbread  bread()	LNTPRPPP
Qbread  bread-)	PSRPJPPP
Qbread  unknown3	MTPPOPPP
Qbread with detail	OLPPUPPP
Qbread with fruit()	PLOPUPPP
Qbreakfast  energy	NPPPPPPT
Qbreast  detail	MSTPLPPP
Qbreast comma chatter	MPUPOPPP
Qbroccoli  vegetable()	PTNPNPPP
Qbrought  a	LPPPPUOP
Qbrought with sweet()	NSPPPPPP
Qbuckwheat  grain()	PPGPYPPP
Qbuldak  #02	PPPPVOKP
Qbulgur  unknown3	NWNPNPPP
Qbun comma measure	NPNPYOMO
Qburger  detail	MQWPKPPP
Qburger  food1	LOOPVPPP
Qburger  food3	VPOPLPPP
Qburger with vegetable()	PORPPPPP
Qburned  energy	VPPPPOPK
Qburrito  grain(-	POKPVPPP
Qburrito  meat()	PPWPIPPP
Qbutter  #unit	PPPPTLPP
Qbutter  bread()	PLRPRPPP
Qbutter  cafe(-	PVPPJPPP
Qbutter  energy	PPPPPPJV
Qbutter  food2	QRTPIPPP
Qbutter  spice()	PVPPKPPP
Qbutter  sugar(-	PUNPMPPP
Qbutter  sweet()	POLPVPPP
Qbutter  unknown2	UPPPKPPP
Qcabbage  sauce()	PRSPKPPP
Qcake  #01	PPPPPLTP
Qcake  #w1	TPPPPPMP
Qcake  cafe(-	PLOPUPPP
Qcake  detail	LOWPNPPP
Qcake comma unknown1	KPPPUPPP
Qcake with detail	PWJPPPPP
Qcake with nut(-	PULPPPPP
Qcan  measure	PUPPPKPP
Qcaramel  cafe(-	PMMPWPPP
Qcarrot  meat()	PPVPJPPP
Qcarrot  vegetable()	PNOPSPPP
Qcarrot comma detail	PPMPSPPP
Qcarrot with unknown1	MPPPTPPP
Qcashew  dish()	PMPPTPPP
Qcashew  sauce()	PPLPUPPP
Qcelery  sauce(-	PROPOPPP
Qcevich  fish()	POUPKPPP
Qcha  meat()	POLPUPPP
Qchai  detail	QPTPKPPP
Qchai with sauce()	PLUPPPPP
Qchapati  #02	PPPPOMTP
Qchapati  dish(-	PROPNPPP
Qcheddar  snack()	PSSPJPPP
Qcheese  bread()	PJRPTPPP
Qcheese  cured()	PVNPLPPP
Qcheese  detail	QONPSPPP
Qcheese  food2	KOPPWPPP
Qcheese  sauce()	ONSPQPPP
Qcheese and dish(-	PLPPTPPP
Qcheese comma cheese()	PMVPLPPP
Qcheese comma detail	NPNPTPPP
Qcheese comma vegetable()	PMQPSPPP
Qcheese with bread()	NLUPQPPP
Qcheese with detail	ONUPMPPP
Qcheese with vegetable(-	PRNPPPPP
Qcheesecake  sweet(-	PNMPUPPP
Qcheesecake with a	UPPPOLPP
Qchef  dish(-	PMNPUPPP
Qcherry  detail	SPJPTPPP
Qchicken  #05	NPPPNPTP
Qchicken  chatter	QTQPIPPP
Qchicken  dish-)	PQVPIPPP
Qchicken  dish--	PTPPLPPP
Qchicken  food2	MOOPVPPP
Qchicken  food3	LQMPVPPP
Qchicken  meat()	POHPZPPP
Qchicken  sandwich-)	PSRPKPPP
Qchicken  unknown3	KNSPTPPP
Qchicken and vegetable()	PNOPTPPP
Qchicken comma #unit	PPPPPPVK
Qchicken with dish-)	PLMPWPPP
Qchicken with vegetable()	PMSPPPPP
Qchickpea  detail	NOVPMPPP
Qchilla  #02	PPPPPLTP
Qchip  chatter	SPPPMPPP
Qchip  fruit()	PVKPOPPP
Qchip  sauce()	PVOPLPPP
Qchip  sweet(-	PLNPVPPP
Qchip  unknown3	MUOPPPPP
Qchip and dish--	PVPPJPPP
Qchocolate  chatter	XPPPIPPP
Qchocolate  detail	LPNPWPPP
Qchocolate  fruit()	PQJPTPPP
Qchocolate  measure	PPPPUPLP
Qchocolate  nut(-	POOPSPPP
Qchocolate  spice()	PMMPVPPP
Qchocolate  spice(-	POKPVPPP
Qchocolate  sweet()	POKPVPPP
Qchocolate comma detail	OPOPRPPP
Qchocolate comma measure	UPOPNOOP
Qchocolate with detail	PSIPTPPP
Qchurro with sweet()	PTNPOPPP
Qchutney  cafe()	OVOPKPPP
Qchutney  chatter	UPPPLPPP
Qchutney with a	TPPPPLPP
Qcinnamon  sugar()	POKPVPPP
Qclam with spice()	POLPUPPP
Qclaw  detail	RNSPLPPP
Qcocoa  fruit()	PPLPTPPP
Qcoconut  dish()	POLPUPPP
Qcoffee  alcohol()	PPMPSPPP
Qcoffee  bread()	PUPPLPPP
Qcoffee  shake-)	PUPPKPPP
Qcoffee with milk(-	PVJPPPPP
Qcoffee with sauce()	PXMPLPPP
Qcoke and a	VPPPPJPP
Qcold  meat()	WKPPNPPP
Qcole  unknown1	NPPPSPPP
Qcon  unknown3	KPVPPPPP
Qcone comma detail	PPKPUPPP
Qcongee with egg()	PVKPPPPP
Qcooked  aunit	UPPPPKPP
Qcooked  cheese()	PUPPKPPP
Qcooked  grain()	PLPPUPPP
Qcooked with fat()	PKOPVPPP
Qcooky  food2	LOOPVPPP
Qcooky  unknown2	LPPPTPPP
Qcooky comma detail	NPKPXPPP
Qcorn  sauce()	POKPVPPP
Qcorn  unknown3	KQRPRPPP
Qcorn  vegetable(-	PUPPKPPP
Qcorn  vegetable-)	PPWPIPPP
Qcorn with vegetable-)	OMNPWOPP
Qcorona with fruit()	PSMPPPPP
Qcosta  measure	MOPPPTPP
Qcouch  potato()	UNNPPPPP
Qcouscous  vegetable()	PTMPOPPP
Qcracker  measure	OPOPVPMP
Qcracker  unknown2	TPPPMPPP
Qcracker and cheese()	PTPPMPPP
Qcracker and vegetable()	PPPPPPPP
Qcracker comma detail	PPLPTPPP
Qcraving  meat(-	ULPPPPPP
Qcrazy  cheese()	PPKPUPPP
Qcream  cafe(-	PLPPTPPP
Qcream  sweet()	PMLPWPPP
Qcream  sweet-)	PUPPKPPP
Qcream and vegetable()	PLKPZPPP
Qcrisp  measure	LOPPQWNP
Qcrisp  sweet()	OVNPLPPP
Qcroissant  cafe()	PTOPMPPP
Qcrumble  #exact	PPPPPSMP
Qcrumble with sweet()	PTMPOPPP
Qcrumpet  food2	TPPPMPPP
Qcrunchy  nut(-	PMLPWPPP
Qcrushed  nut()	POLPUPPP
Qcucumber and vegetable(-	PUPPKPPP
Qcucumber with spice()	PSPPNPPP
Qculture  cheese(-	PMMPVPPP
Qcup  detail	MURPLPPP
Qcurry  #exact	PPPPPUKP
Qcurry  meat()	PPLPTPPP
Qcurry  vegetable()	PPVPJPPP
Qcurry and detail	SSKPPPPP
Qcurry and dish-)	PUPPKPPP
Qcurry comma vegetable()	ONMPVPPP
Qcurry with grain(-	PTLPPPPP
Qcurry with vegetable()	PVJPPPPP
Qcut  fruit()	PMPPTPPP
Qdaikon  food3	OPMPUPPP
Qdaikon  grain()	PSPPLPPP
Qdal  #02	OPPPPULP
Qdal  dish(-	PVNPLPPP
Qdal  food3	TOMPQPPP
Qdal  meat()	PUMPNPPP
Qdal and dish-)	PTPPLPPP
Qdaliya with vegetable()	PMTPOPPP
Qdark  vegetable()	PMOPTPPP
Qday  #01	TPPPPLPP
Qday  #02	ZPPPPKKP
Qday  #03	TPPPPMOP
Qdaz  cafe(-	PLPPTPPP
Qdaz  detail	PPJPVPPP
Qdeal  sandwich(-	PPUPKPPP
Qdeopbap  detail	UNMPPPPP
Qdevil with unknown2	MPPPTPPP
Qdidnt  measure	VPPPOLPP
Qdinner  dish()	LTPPPPPP
Qdinner with grain()	PLUPPPPP
Qdinner with sauce(-	PLTPPPPP
Qdipped with cafe(-	OVMPPPPP
Qdipped with fat(-	OTMPPPPP
Qdipped with sauce()	PVJPPPPP
Qdipped with sweet()	JNZPOPPP
Qdon  detail	YOKPNPPP
Qdosa  #02	PPPPPKUP
Qdosa  dish()	PUPPLPPP
Qdosa  unknown3	UNOPNPPP
Qdouble  unknown1	JPWPOPPP
Qdouble comma food3	OPUPLPPP
Qdouhua with sweet-)	PSPPNPPP
Qdrank  #w0	NPPPPPTN
Qdrink  detail	VORPIPPP
Qdrink  fruit()	MOVPMPPP
Qdrink comma detail	OPNPTPPP
Qdrop  cured()	PLOPUPPP
Qdrumstick comma detail	PPJSSPPP
Qdry  unknown3	XPLPLPPP
Qdry comma vegetable()	PSMPPPPP
Qdurian  #02	PPPPPLTP
Qeating  a	MPPPPSPP
Qegg  #02	RPPPOMRP
Qegg  #exact	PPPPPUKP
Qegg  bread(-	PTOPMPPP
Qegg  cafe()	PMUPNPPP
Qegg  cafe(-	PTPPLPPP
Qegg  detail	NMTPRPPP
Qegg  dish-)	PSUPIPPP
Qegg  food1	TPPPLPPP
Qegg  food3	QRSPJPPP
Qegg  measure	OPRPTQIR
Qegg  meat()	SPVPGPPP
Qegg  sweet()	PNMPVPPP
Qegg  unknown3	PRQPMPPP
Qegg and detail	RKSPRPPP
Qeggplant comma chatter	MPPPSPPP
Qenergy  #exact	UPPPPKPP
Qenergy  aunit	TPPPPPMP
Qenergy  chatter	ZIPPNPPP
Qenergy  dish(-	VKPPOPPP
Qenergy  unknown3	ULPPPPPP
Qenergy line food3	UMOPOPPP
Qenjoyed  #exact	NPPPPSPP
Qenjoyed  a	JPPPPVPP
Qess  a	UPPPPKPP
Qextra  #05	LOPPPPPU
Qextra  #w1	IPPPPOXP
Qextra  #w2	OMPPPUOP
Qextra  a	KOPPQRSP
Qextra  aunit	KOPPPPXO
Qextra  bean(-	PWLOOPPP
Qextra  bread()	OUOPNPPP
Qextra  cheese()	MVONOPPP
Qextra  detail	QNGO[PPP
Qextra  egg()	MZMNOPPP
Qextra  fish(-	PTNPOPPP
Qextra  food2	JXOOPPPP
Qextra  meat()	LUOPPPPP
Qextra  meat(-	PUKPPPPP
Qextra  sauce()	MZMOMPPP
Qextra  vegetable()	NXNONPPP
Qfafda  dish-)	PTPPLPPP
Qfage  detail	MPJPYPPP
Qfarmer  cheese()	PPMPSPPP
Qfarmhouse  drink(-	PVPPJPPP
Qfastfood comma measure	OPNPXNNP
Qfat  chatter	LPPPUPPP
Qfat  detail	QMMPUPPP
Qfeta  egg()	PLPPTPPP
Qfiber  #w1	OPPPUNOP
Qfig  sugar()	PLQPSPPP
Qfigure  chatter	LPROUPPP
Qfigure  figure	JWPPPPPP
Qfigure  food3	ZLMOOPPP
Qfigure  measure	JPPPPSSP
Qfigure  unknown1	LOPPVPPP
Qfigure  unknown3	SMNOUOPP
Qfilled with detail	LNWPPPPP
Qfilled with fruit()	NNUPOPPP
Qfilled with grain()	PJRPTPPP
Qfilled with sweet()	OOTPOPPP
Qfillet  #02	PPPPOJWP
Qfillet  detail	RPTPKPPP
Qfinely  detail	OONPUPPP
Qfinish  soup()	KPPUPPPP
Qfish  grain()	PJPPVPPP
Qfish  vegetable()	PTOPMPPP
Qfish and dish-)	QLPPTPPP
Qfish comma snack()	PKUPPPPP
Qfish with fruit()	OPNPTPPP
Qfishcake with vegetable()	PUKPPPPP
Qflour comma food1	NPPPSPPP
Qfluffy  #w2	OVPPPKPP
Qfoam  cafe(-	PMOPTPPP
Qfor  #01	UPPPPKPP
Qfor  #w1	TPPPPQKP
Qfor  aunit	UPPPPKNR
Qfor  cafe()	XIPPPPPP
Qfor  food2	SOPOOPPP
Qfrancomanca  unknown1	MPPPSPPP
Qfrappuccino  measure	NPPPNOVP
Qfreekeh  detail	SSNPLPPP
Qfried  dish-)	PMNPVPPP
Qfried  vegetable(-	PMPPSPPP
Qfrittata  measure	PSPPIPSP
Qfrom  #02	KPPPPVOP
Qfrom  #exact	OPPPPWJP
Qfrom  #unit	NPPPPTJT
Qfrom  #w1	NPPPPUMP
Qfrom  a	TPPPPMOP
Qfrom  aunit	YPPPPOIP
Qfrom  detail	IOTPUPPP
Qfrom  dish()	ZOJOOPPP
Qfrom  dish(-	YLLPOPPP
Qfrom  measure	UPOPQOLP
Qfrom  sauce()	TPLPPPPP
Qfrom  seller	UOOOPPOP
Qfrom  unknown2	KPUPPPPP
Qfrom  vegetable()	NOSPPPPP
Qfrozen  fruit()	PMLPWPPP
Qfru  fruit()	PMNPUPPP
Qfruit  chatter	KPPPUPPP
Qfruit  detail	NOOPUPPP
Qfruit comma detail	PPLPTPPP
Qfry  #02	OPPPPLUP
Qfry  energy	PPPPPPLT
Qfudge  sweet()	POJPWPPP
Qfull  bean()	VMNOPPPP
Qfull  measure	IPPPORWP
Qfull  sweet()	KPUPPPPP
Qgarden  detail	ULPPPPPP
Qgarlic  grain()	PLLPXPPP
Qgarlic with bread()	OSPPOPPP
Qgently  detail	SMPPPPPP
Qget  #01	TPPPPONP
Qgingerbread  food1	KPPPUPPP
Qgive  a	UPPPPLPP
Qglace and grain()	PTLPPPPP
Qglenfiddich  #03	NPPPUPNP
Qglossy  fruit()	LUOPPPPP
Qgo  fruit()	ULOPPPPP
Qgood  egg()	VMOOPPPP
Qgoreng  dish-)	PNMPVPPP
Qgoreng  unknown3	WOPPKPPP
Qgot  #02	KPPPPRSP
Qgrabbed  a	MPPPPSPP
Qgrain  grain()	PMOPSPPP
Qgranola  fruit()	PPSPMPPP
Qgrape  food1	TPPPLPPP
Qgrape  sugar()	PNLPVPPP
Qgrapefruit  drink()	PPMPSPPP
Qgrated  vegetable()	POMPTPPP
Qgreen  fruit()	POLPVPPP
Qgreen  soup(-	PTPPLPPP
Qgreen stop unknown1	LPPPTPPP
Qgrilled  fish()	PPKPUPPP
Qgrit with drink()	PPMPSPPP
Qground  meat()	PPLPTPPP
Qguava with food2	OTNPOPPP
Qgum  fruit()	PMTPOPPP
Qguo  detail	KPVPOPPP
Qgyudon  measure	OPNPMPVP
Qhad  #01	KPPPPQQS
Qhad  #02	GPPPPRVR
Qhad  #03	IPPPPSTP
Qhad  #exact	NPPPPUNO
Qhad  #w0	NPPPPNWN
Qhad  #w1	JPPPPPWP
Qhad  #w2	UNPPPLQP
Qhad  #w3	LOPPPQVP
Qhad  cafe()	IWPPPPPP
Qhad  dish(-	ULPPOPPP
Qhad  measure	JRPPPRSP
Qhad  meat(-	UKPPPPPP
Qhad  sandwich()	VLPPOPPP
Qhaddock  potato()	PTPPMPPP
Qhalf and sauce-)	PNNPTPPP
Qhalfsugar  measure	OPOPMPSR
Qham  #exact	PPPPPLTP
Qham and unknown3	NNPPUPPP
Qharissa  meat()	PPIPWPPP
Qhave  #w2	MPPPPPSP
Qhead  figure	NPPPRPPP
Qheirloom  vegetable()	PPMPTPPP
Qher  sweet()	KUPPPPPP
Qhes  a	RPPPPNPP
Qhoisin  meat()	POMPTPPP
Qhoney  detail	PMNPUPPP
Qhoney  milk()	PPLPTPPP
Qhoney  nut()	PVOPKPPP
Qhoneycomb  sweet()	UOPPLPPP
Qhoroyoi  fruit()	PNTPNPPP
Qhot  detail	POUPMPPP
Qhummus and vegetable()	OVPPKPPP
Qicecream  sweet()	PPUPKPPP
Qiced  unknown3	NOWPLPPP
Qicing with sweet()	VONPMPPP
Qim with a	TPPPPLPP
Qinjera  unknown3	MVOPNPPP
Qinstead  grain()	NPMUPPPP
Qinto  detail	LPUPPPPP
Qinto  figure	KPPPUPPP
Qis  egg(-	VLOPPPPP
Qits  fruit()	VNLPPPPP
Qits  sweet()	TPLPPPPP
Qjack  snack(-	POLPUPPP
Qjagariko  snack-)	PPXPHPPP
Qjam  sweet(-	PSPPMPPP
Qjelly  chatter	JPQPVPPP
Qjelly and sweet()	PTPPMPPP
Qjelly with a	OPPPULPP
Qjelly with fruit()	OLUPPPPP
Qjerry  fruit()	PPKPUPPP
Qjjigae with soup()	OMUPPPPP
Qjuice  detail	ZOJPMPPP
Qjuice  measure	NPPPVPMP
Qjuicy  detail	NTOPOPPP
Qjumbo  cereal()	PPLPTPPP
Qjump  chatter	LPPPTPPP
Qjust  a	LPPPPTPP
Qjust  fruit()	NNTPPPPP
Qjust  vegetable()	MNVPPPPP
Qkahlua  cafe()	PPTPLPPP
Qketchup  grain()	PPLPTPPP
Qkhachapuri comma food3	UOMPOPPP
Qkielbasa  food2	PSPPMPPP
Qkimchi  bean()	PMNPUPPP
Qkingsmill  #0/001	NOOPUPOP
Qkoala  unknown1	MPPPTPPP
Qkon  food3	PPMPSPPP
Qkopi  detail	NPJPYPPP
Qkorma colon detail	UPNPNPPP
Qkueh  dish-)	PPTPLPPP
Qkueh  nut()	PMVPMPPP
Qkueh  unknown3	MOOPUPPP
Qlamb  dish()	PPLPUPPP
Qlamb  vegetable()	PPUPKPPP
Qlamb comma detail	OPLPUPPP
Qlasagna  vegetable()	STOPJPPP
Qlasagna with food2	QOMPTPPP
Qlater  a	MPPPPTPP
Qlatte  #unit	PPSPPRKP
Qlatte  chatter	VOOPLPPP
Qlatte  detail	JN[OMPPP
Qlatte  fruit()	OWMPMPPP
Qlatte  measure	OPNPMOXP
Qlatte  seller	TNOPOPPP
Qlatte  sweet()	PUOPLPPP
Qlatte  unknown3	SNQSLPPP
Qlatte and a	VPPPPKPP
Qlatte comma measure	MPPPPPTO
Qlatte with milk(-	PLUPOPPP
Qlayover with vegetable()	SMOPPPPP
Qleaf  #unit	PPPPOUMP
Qleft  #w0	SPNPPMOS
Qleft  aunit	VPPPPMMP
Qleft  sweet()	KUPPPPPP
Qleftover  grain()	QLVPNPPP
Qleftover  meat()	KTQPPPPP
Qleftover  potato()	MNVPOPPP
Qleg  measure	LPPPSPRP
Qlemak  dish--	PUPPKPPP
Qlemak with dish--	PUQPLPPP
Qlemon  fruit()	PNNPTPPP
Qlemon  spice()	POOPRPPP
Qlemon  vegetable()	PMPPSPPP
Qlemon and spice()	PLMPWPPP
Qlemongrass  bean()	PPKPUPPP
Qlemongrass  meat()	PPJPVPPP
Qlentil  detail	PPTPMPPP
Qless  detail	PPKPVPPP
Qlettuce  sauce()	POXPJPPP
Qlevel  #02	RPPPWOJP
Qlike  #03	IPPPPRSS
Qlike  #04	KPPPPPUP
Qlike  #w3	KPPPPRTP
Qlike  a	[PPPPDRP
Qlime  drink()	PNOPSPPP
Qlime  grain()	PPJPVPPP
Qlime  sauce()	POJPWPPP
Qllaollao  measure	PPPPOOSP
Qlobster with grain(-	PLOPUPPP
Qlog  a	KPPPPUPP
Qlong  food2	NOOPUPPP
Qlorraine  measure	PPPPKPVP
Qlost  #exact	TPPPPLPP
Qlot  vegetable()	OLVPOPPP
Qlowsugar  detail	OOWQJPPP
Qlowsugar with drink()	PPMPSPPP
Qlox  chatter	JPPPVPPP
Qlox  sauce(-	PUNPMPPP
Qlunch  dish()	JWPPPPPP
Qlunch  dish(-	LULPSPPP
Qlunch  energy	MOPPPOOV
Qlunch  soup()	KVPPPPPP
Qluwei  vegetable()	POUPLPPP
Qm  detail	KPUPPPPP
Qmac and dish-)	PLPPVPPP
Qmackerel  #w0	PPLPPVOP
Qmackerel with bread()	PUOPLPPP
Qmade  dish()	HXPPPPPP
Qmade  dish(-	JVPPPPPP
Qmade  sweet(-	KUPPPPPP
Qmagnum  detail	PNMPUPPP
Qmango  a	MPPPTPOP
Qmango  nut(-	PVMPMPPP
Qmango  sauce()	PMNPUPPP
Qmaple  sauce()	PNMPUPPP
Qmaple and sugar(-	PNNPTPPP
Qmarrickville  sandwich(-	UPLPNPPP
Qmarshmallow  sweet()	PPTPLPPP
Qmartini  #02	VPPPOPLP
Qmasala  potato()	PPLPUPPP
Qmash and vegetable()	OTPPMPPP
Qmata  grain()	PLMPWPPP
Qmatcha with sauce()	PKUPPPPP
Qmate  sweet-)	PPVPJPPP
Qmayam with fruit()	PULPPPPP
Qmaybe  #w3	LPPPPRSP
Qmaybe  #w4	MPOPPPUP
Qmayonnaise  dish()	PJMPYPPP
Qmayonnaise  potato(-	PLPPTPPP
Qmayonnaise with a	JPPPOWPP
Qme  #02	KPPPPUPP
Qmeal  #02	UPPPPMOP
Qmeat  chatter	MPOPUPPP
Qmeat comma detail	OPJPWPPP
Qmeatball  #02	PPPPPLTP
Qmeatball  detail	OOMPUPPP
Qmeatball  sauce()	PLQPSPPP
Qmeatloaf with meat()	PPLPTPPP
Qmelon  fruit()	PUOPLPPP
Qmelt with sandwich-)	PPTPMPPP
Qmeringue  sauce()	PPTPLPPP
Qmian  soup-)	PPTPLPPP
Qmian with egg()	PNRPPPPP
Qmilk  cafe()	OMNPUPPP
Qmilk  cafe(-	PIOPXPPP
Qmilk  chatter	RPUPJPPP
Qmilk  fruit()	PWNPKPPP
Qmilk  sugar()	PXOPIPPP
Qmilk and chatter	WLOPOPPP
Qmilk and sugar(-	PVJPPPPP
Qmilk colon detail	OOLPWPPP
Qmilk comma measure	MPQPSONR
Qmince  grain()	PTPPLPPP
Qmince and dish-)	PVPPJPPP
Qminced  meat()	PPLPTPPP
Qmint  fruit()	PTRPJPPP
Qmint  sauce()	PMJPXPPP
Qmint  sweet()	PPMPSPPP
Qminus  chatter	JPPVPPPP
Qminus  food2	KPPUPPPP
Qminus  potato()	LOOWPPPP
Qmiso  detail	PNNPUPPP
Qmix  nut()	POUPLPPP
Qmoong  bean()	PPHPXPPP
Qmorning  cafe()	VKPPPPPP
Qmuffin  cafe()	PTPPLPPP
Qmuffin comma food2	NPMPUPPP
Qmuffin with sugar()	PUMPOPPP
Qmushroom  #exact	OPPPPQJV
Qmushroom  dish-)	PSSPJPPP
Qmushroom  vegetable()	PLQPTPPP
Qmushroom comma chatter	NPLPUPPP
Qmushroom comma detail	PPUPLPPP
Qmustard  vegetable()	PNMPUPPP
Qmy  bread(-	ULOPPPPP
Qmy  cafe()	HZNPPPPP
Qmy  cafe(-	K[MPNPPP
Qmy  dish()	MSPPPPPP
Qmy  food2	ROPPOPPP
Qmy  grain()	UMPPPNPP
Qmy  measure	VOPPOOMP
Qmy  sandwich(-	JVPPPPPP
Qnaengmyeon  grain()	PNVPLPPP
Qneep  potato()	PTPPLPPP
Qnight  meat()	KUPPPPPP
Qno  #01	RPPOWLLP
Qno  #02	RPPOVKMP
Qno  bread()	LOOTRPPP
Qno  chatter	NPOSQPPP
Qno  detail	JPPXNPPP
Qno  dish()	JOPWPPPP
Qno  fat()	LOOUQPPP
Qno  food2	HPOZPPPP
Qno  food3	KOOXOPPP
Qno  grain()	PNNUPPPP
Qno  nut()	NPOTPPPP
Qno  sauce(-	NLNYPPPP
Qno  sugar()	JOOWQPPP
Qno  unknown3	JPOXPPPP
Qno  vegetable()	POOSOPPP
Qno stop #01	QPPPTLOP
Qnonfat colon detail	PPLPUPPP
Qnonfat stop milk()	PMPPSPPP
Qnoodle  #exact	OPPPPVKP
Qnoodle  #unit	PPPPPKVP
Qnoodle  chatter	WOMPMPPP
Qnoodle  detail	MPVPNPPP
Qnoodle  dish()	RKMPVPPP
Qnoodle  dish(-	PPTPLPPP
Qnoodle  food3	PPVPKPPP
Qnoodle  sauce(-	PWKPNPPP
Qnoodle  vegetable()	PITPSPPP
Qnoodle with egg()	PUKPPPPP
Qnoodle with milk()	PKUPPPPP
Qnoodle with sauce(-	PJTPRPPP
Qnoodle with vegetable()	OMUPOPPP
Qnot  detail	VPKOPPPP
Qo  detail	OPJPXPPP
Qoat  #exact	UPPPPSJP
Qoat  #unit	PPPPPIWP
Qoat  cafe()	NKOPXPPP
Qoat  chatter	WPPPJPPP
Qoat  detail	SORPLPPP
Qoat  milk-)	OWNPLPPP
Qoat  nut(-	PKWPOPPP
Qoat  unknown3	KNRPTPPP
Qoat and sugar()	PKPPUPPP
Qoat with drink()	OPTPMPPP
Qoat with food3	NVLPPPPP
Qoatmeal  detail	SVJPMPPP
Qoatmeal  measure	OPPPVMNP
Qoatmeal  unknown3	VNOPNPPP
Qoaxaca  cheese()	PPJPVPPP
Qoff  a	UPPPPKPP
Qoff  energy	UPPPPPPK
Qold  grain()	PPKPUPPP
Qomelette  #unit	PPPPPRNP
Qomelette  cured()	PUMPNPPP
Qomelette  vegetable()	TROPLPPP
Qone  energy	PPPPVPJP
Qonigiri with vegetable()	OKVPPPPP
Qonion  egg()	PLPPTPPP
Qonion  food3	PSSPJPPP
Qonion  sauce(-	PJRPTPPP
Qonion  unknown3	KRNPVPPP
Qonly  #w0	MPNPPRUM
Qonly  a	LPPPPTPP
Qoolong  detail	NPUPNPPP
Qopened  aunit	SPPPPMPP
Qorange  sugar()	PLMPWPPP
Qother  #w0	UPPPRPJO
Qout  cafe()	SMPPPPPP
Qout  cured()	NOMVPPPP
Qout  measure	VPPPPPKP
Qout  vegetable()	KNQVPPPP
Qover  a	IPPPPWPP
Qover  aunit	NPPPPTPP
Qover  grain()	LXPNOPPP
Qover  milk()	MOUOPPPP
Qover  vegetable(-	PVKPPPPP
Qp  #unit	UPPPPLPP
Qpancake  fruit()	PVJPPPPP
Qparfait  yogurt()	PMUPNPPP
Qparmesan  #unit	PPPPPVKP
Qparmesan  sauce()	PPTPLPPP
Qpast  #w2	TPPPPPLP
Qpasta with a	UPPPOMPP
Qpasta with sauce()	PTLPQPPP
Qpasta with sauce(-	PITPTPPP
Qpasta with vegetable()	PKUPPPPP
Qpaste  food3	OTOPNPPP
Qpaste  vegetable()	PPTPLPPP
Qpastrami with sandwich-)	OMNPWPPP
Qpav with sauce()	PLUPOPPP
Qpea  detail	RSMPNPPP
Qpea  dish()	POLPUPPP
Qpeach  drink(-	PKOPVPPP
Qpeach  unknown3	MPNPVPPP
Qpeach and sauce()	PTPPLPPP
Qpeach with drink()	POUPLPPP
Qpeanut  sugar()	PPLPTPPP
Qpear comma detail	OPVPLPPP
Qpeeled and detail	RPSPLPPP
Qpenne with sauce(-	PUMPMPPP
Qpepper  #02	PPPPPSMP
Qpepper  bread()	PLPPTPPP
Qpepper comma detail	RPLPRPPP
Qpepper comma grain()	SSKPPPPP
Qpepper with grain()	PLSPRPPP
Qpepsi  detail	OONPUPPP
Qper  measure	VPPPPPKP
Qperfectly  detail	TMOPPPPP
Qpesto  #exact	PPPPPPKU
Qpickled  vegetable()	POJPWPPP
Qpie  measure	PPPPJPVP
Qpie  sauce()	PVMPMPPP
Qpie comma bean()	PNNPTPPP
Qpie comma sweet()	PNNPTPPP
Qpie with vegetable()	PVKPPPPP
Qpig with food2	MOMPXPPP
Qpillowy  detail	MSPPPPPP
Qpiping  detail	VNOPNPPP
Qpizza  meat()	POUPLPPP
Qpizza with detail	KPOPVPPP
Qpizza with sauce(-	PVKPOPPP
Qplantain  detail	NOUPOPPP
Qplate with sauce()	PLVPOPPP
Qplump  detail	JVPPPPPP
Qpng  dish(-	PMVPMPPP
Qpoh  egg()	PNLPVPPP
Qpok  dish-)	PPTPMPPP
Qpop  fruit()	PLVPNPPP
Qpopcorn and a	RPPPPNPP
Qpork  food1	QTPPKPPP
Qpork  food2	NPMPWPPP
Qpork  soup()	POMPUPPP
Qpork  soup-)	PPVPJPPP
Qpork comma detail	OPLPUPPP
Qpot with nut()	PULPPPPP
Qpotato  chatter	PSPPNPPP
Qpotato  food3	NOTPOPPP
Qpotato  potato()	PKOPVPPP
Qpotato  soup(-	PJPPVPPP
Qpotato  vegetable()	PUPPKPPP
Qpotato comma chatter	LPMPXPPP
Qpotato with dish(-	PSMPPPPP
Qpotato with fat()	PTPPMPPP
Qpotpy with a	UPPPPKPP
Qpre  detail	NPMPUPPP
Qprepared  a	LPPPPTPP
Qpretzel comma spice()	PNNPTPPP
Qprotein  #exact	UPPPVKKO
Qprotein  meat()	OPVPKPPP
Qprovolone  food2	OPTPMPPP
Qpudding  food1	SPPPMPPP
Qpuffed  grain()	PPKPUPPP
Qpumpkin  bean()	PUOPKPPP
Qpumpkin  cheese()	PLQPSPPP
Qpupusa with unknown3	LUOPPPPP
Qpuri  dish-)	PUPPKPPP
Qquartersugar  detail	OPVQLPPP
Qquesadilla comma chatter	VPKPOPPP
Qquinoa  detail	LPVPNPPP
Qr colon #01	OPPPWKOP
Qraita  #unit	PPPPPVKP
Qramen  measure	OPPPMOUP
Qramen with egg()	PLTPPPPP
Qramyeon with egg()	PTMPPPPP
Qratatouille  vegetable()	PPUPKPPP
Qravioli with food2	PWJPPPPP
Qraw  chatter	XPPPIPPP
Qraw  fat()	PTNPMPPP
Qraw  food3	ONOPTPPP
Qraw  fruit()	POKPVPPP
Qready  chatter	JPPPVPPP
Qready  detail	NPLPUPPP
Qreese  measure	OPOPWPKP
Qrhubarb  yogurt(-	PUPPKPPP
Qrib  grain()	PKOPVPPP
Qrice  #02	OPPPPWJP
Qrice  #05	NPPPNPUP
Qrice  #exact	SPPPPMMS
Qrice  #unit	PPPPPJWP
Qrice  #w0	NOUPPLUM
Qrice  alcohol()	POLPUPPP
Qrice  bean()	PVNPLPPP
Qrice  cured()	SNIPVPPP
Qrice  detail	PQMTOPPP
Qrice  dish(-	TKVPKPPP
Qrice  energy	PPPPPPNS
Qrice  food3	UTMPKPPP
Qrice  grain()	OPKPVPPP
Qrice  grain(-	PKUPPPPP
Qrice  grain-)	RPKPUOPP
Qrice  meat()	NQWPJPPP
Qrice  milk()	PKMPXPPP
Qrice  soup()	PMTPPPPP
Qrice  soup(-	PTPPLPPP
Qrice  vegetable()	PXNPJPPP
Qrice and bean(-	PKPPVPPP
Qrice and dish()	PTPPLPPP
Qrice and dish-)	PLPPUPPP
Qrice and food2	PPTPMPPP
Qrice colon #unit	PPPPPNSP
Qrice comma #unit	PPPPPPJW
Qrice comma sauce()	PVKPPPPP
Qrice with detail	RMJPWPPP
Qrice with egg()	ONUPNPPP
Qrice with grain(-	PLUPPPPP
Qrice with soup(-	PVLPNPPP
Qrice with spice()	PWKPOPPP
Qrice with vegetable()	PQLPTPPP
Qripe  fruit()	LTRPOPPP
Qroll  dish(-	PWMPMPPP
Qroll  measure	OOUPMRMP
Qroll  vegetable()	PJOPWPPP
Qroll comma bread(-	PLNPVPPP
Qroll with meat()	PNVPMPPP
Qrolled with sweet()	NNVPOPPP
Qrooibo  cafe()	PKPPUPPP
Qroom  unknown1	MPPPSPPP
Qroot  alcohol()	PMMPVPPP
Qroti  vegetable()	PSOPOPPP
Qrum and drink(-	PKQPTPPP
Qrum and fruit()	PMMPVPPP
Qsaid  #exact	LPPPPUPP
Qsalad  #01	SPPPPTJP
Qsalad  bread()	PUNPNPPP
Qsalad  bread(-	PKNPWPPP
Qsalad  food1	SPOPNPPP
Qsalad  food3	OOTPNPPP
Qsalad  fruit()	PTPPMPPP
Qsalad  grain()	PKVPNPPP
Qsalad  meat()	POTPMPPP
Qsalad  meat-)	PVPPKPPP
Qsalad  unknown3	RNPPPPPP
Qsalad  vegetable()	PMRPQPPP
Qsalad comma vegetable()	POKPVPPP
Qsalad with a	RPPPTJPP
Qsalad with cheese()	PLPPTPPP
Qsalad with dish-)	PNTPMPPP
Qsalad with fish(-	POLPUPPP
Qsalad with fruit()	PLUPPPPP
Qsalad with sauce(-	PPMPTPPP
Qsalad with vegetable()	RPLPRPPP
Qsalmon  food3	ONMPVPPP
Qsalmon  vegetable()	PMNPUPPP
Qsalmon and dish-)	PVPPJPPP
Qsalmon and grain()	PRQPMPPP
Qsalsa  alcohol()	PLMPWPPP
Qsalt  meat()	PPLPTPPP
Qsalted  food2	OPNPSPPP
Qsambar  dish-)	PMPPSPPP
Qsandwich  bread(-	PMVPLPPP
Qsandwich  meat()	PNOPSPPP
Qsandwich  snack(-	PVNPLPPP
Qsandwich comma cheese(-	PNKPWPPP
Qsandwich with bread()	OMWPMPPP
Qsandwich with cheese()	PNTPNPPP
Qsandwich with sweet()	NONPUPPP
Qsardine with bread()	PLPPUPPP
Qsauce comma #unit	PPPPPPKU
Qsauce comma detail	RPNOSPPP
Qsauce comma sauce(-	PLMPWPPP
Qsausage  #02	PPPPOLVP
Qsausage  measure	SPPPMRNP
Qsauteed  fish()	WMPPLPPP
Qsauteed  vegetable()	PLOPUPPP
Qseafood  unknown2	LPPPTPPP
Qseed  chatter	KPPPUPPP
Qseed  unknown3	MSPPPPPP
Qserving  detail	LVOPOPPP
Qserving  food2	NSPPPPPP
Qset  a	OPPPWLPP
Qset  grain()	PNUPNPPP
Qset with grain()	PLUPPPPP
Qshake comma detail	OPJPWPPP
Qshandy comma #w0	UPPPPMOP
Qshaobing with sandwich-)	PUNPMPPP
Qshot  spice()	POVPKPPP
Qshredded  vegetable()	PPLPTPPP
Qshrimp  dish()	PONPSPPP
Qshrimp  food2	OPLPVPPP
Qshrimp  grain()	PPMPSPPP
Qshrimp  soup(-	POLPUPPP
Qside  chatter	LPPPTPPP
Qsince  detail	UNNPOPPP
Qsingle  measure	IPPPPQVP
Qsiumai  dish(-	PUOPKPPP
Qsixinch with cheese()	PLUPOPPP
Qsize  a	TPPPPLPP
Qsized  measure	JPPPPURP
Qskinless comma chatter	NPOPSPPP
Qskip  sauce(-	NMNXOPPP
Qskipped  potato()	WKPNPPPP
Qslice  food2	OPVPLPPP
Qsliced  bread()	VOPPLPPP
Qsmall  detail	LRTPPPPP
Qsmall  grain()	OLRPNRRQ
Qsmall  measure	MNOOMPTV
Qsmoothy  food2	VPOPKPPP
Qsmoothy with fruit()	PNTPOPPP
Qsmoothy with measure	QPNPTOOP
Qsnack  #01	VPPPPJPP
Qsnack  #02	UPPPPLOP
Qsnapple  fruit()	PJOPVPPP
Qsoba  detail	LPUPOPPP
Qsoba with detail	OLUPPPPP
Qsoda  drink()	PNNPTPPP
Qsoft  bread()	LTPPPPPP
Qsoft  egg()	PPNPSPPP
Qsome  egg()	NKXPPPPP
Qsome  fruit()	KXNPOPPP
Qsome  vegetable()	JXPOOPPP
Qsome  vegetable(-	PRNPPPPP
Qsoreen  measure	OPPPVPKP
Qsorry  #02	LPPPPPTP
Qsotteok  dish()	TPPPLPPP
Qsoup  bread()	PTPPMPPP
Qsoup  detail	UTIPOPPP
Qsoup  food2	UPMPNPPP
Qsoup  vegetable()	PSPPNPPP
Qsoup with bean()	PLTPPPPP
Qsoup with detail	PLUPOPPP
Qsoup with soup(-	PWJPPPPP
Qsour  fruit()	WJOPQPPP
Qsour  meat()	NPLPVPPP
Qsoyjoy  fruit()	POTPNPPP
Qspice  measure	OPLPVPOP
Qspicy  fish()	PPNPRPPP
Qspilt  aunit	VPPPPLNP
Qspinach  sauce()	PSRPKPPP
Qsponge  sugar()	PPSPMPPP
Qspritz with food3	RPOPPPPP
Qspritzer  alcohol(-	POTPLPPP
Qstall  #04	VPPPPPKP
Qsteamed with food2	WOKPPPPP
Qstill  detail	UPMOOPPP
Qstirfry  vegetable()	PMHP[PPP
Qstole  #02	KPPPPUPP
Qstole  #03	LPPPPTPP
Qstrawberry  detail	VPNPMPPP
Qstrawberry  food3	PPNPSPPP
Qstrawberry  fruit()	PNKPWPPP
Qstrawberry  sweet()	OOOPTPPP
Qstrip comma detail	PPKPUPPP
Qstuffing comma detail	PPKPVPPP
Qsuan with bread()	PSNPPPPP
Qsub  measure	PPOPLOUP
Qsubstitute comma detail	OPLPUPPP
Qsubway  measure	PPPPUOMP
Qsuch  a	WPPPPIPP
Qsuey comma unknown1	LPPPTPPP
Qsugar  detail	LQORRPPP
Qsugar  food3	OPSPNPPP
Qsugarfree with sugar()	PULPOPPP
Qsundae with sweet(-	PLTPPPPP
Qsunny  measure	MPPPTOPP
Qsuper  grain()	UOPPNNPP
Qsushi  dish(-	NNOPUPPP
Qsushi comma chatter	KPPPUPPP
Qsweet  food2	OPMPTPPP
Qsweet  vegetable()	PPLPTPPP
Qsweet  yogurt()	PLPPTPPP
Qsweet and detail	NOJPXPPP
Qsweet and spice()	PPMPSPPP
Qsweetened with detail	ONMPVPPP
Qswiss with a	MPPPSPPP
Qsyrup  detail	TLPPPPPP
Qt  #02	PPPPULPP
Qtable  #03	VPPPPKPP
Qtaco  #02	PPPPNMUP
Qtaco  food2	NONPUPPP
Qtaco  unknown1	MPPPTPPP
Qtaco comma meat()	POJPVPPP
Qtaco with food3	NUNPPPPP
Qtahini comma chatter	KPRPTPPP
Qtake  #03	NPPPVPLP
Qtaro  sweet()	PPKPUPPP
Qtea  #02	QPPPSPLP
Qtea  #04	MPUPOOPP
Qtea  detail	MNWOOPPP
Qtea  food3	WORPIPPP
Qtea  measure	QPOPMOUP
Qtea  sauce(-	PMVPNPPP
Qtea  sweet(-	POWPJPPP
Qtea  unknown3	XNLPNPPP
Qtea with fruit()	OIXPPPPP
Qtea with milk()	NWLPOPPP
Qtea with sugar()	OQUPKPPP
Qteddy  measure	PPPPMPTP
Qtelur  #w0	PPPPUMNP
Qtelur  food3	NNLPYPPP
Qtelur  unknown3	MRPPQPPP
Qthalipeeth with detail	PRNPOPPP
Qthat  #w1	VPPPPNLP
Qthin  detail	OPKPUPPP
Qthose  #w2	UPPPPNMP
Qtikka  bread()	PLPPTPPP
Qto  #exact	JPPPPQSR
Qto  aunit	KPPPPRSP
Qto  fruit()	WLOPPPPP
Qto  measure	VPPPOOLP
Qtoast  cafe(-	PUPPKPPP
Qtoast  detail	OVMPNPPP
Qtoast  unknown3	VNPPMPPP
Qtoast with fruit()	OTMPPPPP
Qtoasted  detail	OOMPUPPP
Qtoasted with fat()	OYJPOPPP
Qtofu  dish-)	PWPPJPPP
Qtofu  food2	NPSPOPPP
Qtofu  unknown3	ROKPSPPP
Qtogether  a	LPPPPTPP
Qtokyo  soup(-	PLNPVPPP
Qtomato  grain()	PMOPTPPP
Qtomato  sauce()	PMRPRPPP
Qtomato  sauce(-	PKOPVPPP
Qtomato  soup()	PMNPUPPP
Qtomato  spice()	PTLPQPPP
Qtomato and egg()	PMPPTPPP
Qtomato comma #unit	PPPPPPTL
Qtomato with bread()	OMPPTPPP
Qtoo  detail	SPNPOPPP
Qtook  #w1	KPPPPPUP
Qtuna  dish-)	POLPVPPP
Qturkey and cheese()	PMOPTPPP
Qudon  measure	TPPPRPJP
Qufit  #exact	OPPPUPMP
Quh  a	KPPPPUPP
Qultra  detail	OPLPVPPP
Qumaibo  soup(-	PMVPMPPP
Qunder  sweet()	KOVPPPPP
Quni  unknown1	MPPPSPPP
Qunsweetened  chatter	SPSPJPPP
Qunwrapped  a	MPPPPSPP
Qup  chatter	UPPPKPPP
Qupma with vegetable()	PLTPPPPP
Qvada  #02	NPPPPMVP
Qvegetable  grain()	PJOPWPPP
Qvegetable  unknown3	VNPPLPPP
Qvegetable colon vegetable()	POKPUPPP
Qvegetable comma sauce()	PMOPUPPP
Qvegetable comma sauce(-	PLOPUPPP
Qvermicelli  grain()	PPKPUPPP
Qvermicelli  vegetable()	PMPPSPPP
Qvodka with drink(-	PLTPPPPP
Qwaffle  nut(-	PWMPLPPP
Qwaffle with fruit()	PTMPPPPP
Qwalker  snack--	PPXPHPPP
Qwanted  dish()	SMPPPPPP
Qwarm  bread()	NVNPNPPP
Qwas  #02	KPPPPRSP
Qwas  alcohol()	OQPPPPPP
Qwas  aunit	VPPPPMNP
Qwas  cured()	NSOPPPPP
Qwas  meat()	LTPPPPPP
Qwas  sandwich(-	NPVPNPPP
Qwas  vegetable()	PKUPPPPP
Qwasabi  vegetable()	PIPPWPPP
Qwater  chatter	TPPPLPPP
Qwater  food2	OPKPVPPP
Qwater  fruit()	PSQPLPPP
Qwater  measure	QPTPQPKP
Qwater  snack()	PLPPTPPP
Qwater  sweet()	PVOPJPPP
Qwater  unknown3	MNNPWPPP
Qwatermelon  #exact	NPPPPPTO
Qweek  #02	TPPPPLPP
Qweighed  detail	IPXPPPPP
Qwell  #w0	LPPPPPUO
Qwent  fruit()	TLPPPPPP
Qwere  sweet()	JWPPPPPP
Qwheat with chatter	LPUPOPPP
Qwheat with cheese()	PONPTPPP
Qwhopper  food3	MNOPWPPP
Qwine  sauce()	PNMPUPPP
Qwing and dish-)	PVPPJPPP
Qwing with cheese(-	PTLPPPPP
Qwithout  chatter	MOOUPPPP
Qwithout  detail	LPOUOPPP
Qwithout  food2	JPOWPPPP
Qwithout  sauce()	NPPTNPPP
Qwithout  sugar()	MOPUPPPP
Qwithout  sweet()	MPPSPPPP
Qwithout  vegetable()	OONUPPPP
Qwonton with soup()	MOVPNPPP
Qworth  a	SPPPPMPP
Qwrap  food2	VPPPKPPP
Qwrap  fruit()	OVMPNPPP
Qwrap  unknown3	VNMPOPPP
Qyakult  #05	KOPPXPNP
Qyogurt  #02	PPPPPULP
Qyogurt  cereal()	PSSPKPPP
Qyogurt  sweet(-	PVNPLPPP
Qyogurt comma sweet()	POMPTPPP
Qyogurt with cereal()	PULPPPPP
Qyogurt with fruit()	PSNPOPPP
Qyogurt with sugar()	PSMPPPPP
Qytf  dish-)	PPUPKPPP
Qzosui with egg()	PLUPPPPP
Q\u4e4c\u9f99\u5976\u8336  #w2	PPTPONOP
Q\u5510\u626c\u3052\u5b9a\u98df  #w0	PPTPPLPP
Q\u5988\u5988  detail	SMPPPPPP
Q\u6392\u9aa8\u4fbf\u5f53  grain()	PKVPOPPP
Q\u706b\u817f\u901a\u7c89  egg(-	PTOPMPPP
Q\u841d\u535c\u7cd5\u52a0\u86cb  measure	PPPPPVKP
Q\u8981  grain()	NNPUPPPP
Q\u9178\u5976\u7897  yogurt(-	POUPLPPP
Q\u98df\u5497  measure	KPPPPUPP
Q\u9ec4\u7116\u9e21\u7c73\u996d  grain()	PMUPOPPP
R#01  chatter  #03	JSPPSPPP
R#01  chatter  food()	TLPPPPPP
R#01  detail ^ ^	PPWOJPPP
R#01  food()  chatter(-	PSMPPPPP
R#01  food() ^ ^	SNRPMPPP
R#01  food() and #02	PMSPPPPP
R#01  food() comma food()	MZIPPPPP
R#01  food2  chatter	LTPPPPPP
R#01  food2  food(-	WJOPPPPP
R#01  food3  chatter	KUPPPPPP
R#01  food3  food(-	UKPPPPPP
R#01  unknown3  #exact	WIPPPPPP
R#02  #02 ^ ^	TPPPPPLP
R#02  chatter  chatter	E[PPPPPP
R#02  chatter  food()	WIPPPPPP
R#02  detail  detail	NQNPSPPP
R#02  food()  #02	OMTPPPPP
R#02  food()  energy	LUOPPPPP
R#02  food()  measure	OSNPPPPP
R#02  food() and aunit	PLUPPPPP
R#02  food() comma #02	OOSPOPPP
R#02  food() comma #exact	SUKPNPPP
R#02  food() comma #unit	PTLPPPPP
R#02  food() comma food()	SMRPOPPP
R#02  food() with food()	PHYPPPPP
R#02  food2  chatter	LTPPPPPP
R#02  food3  food(-	SIRPRPPP
R#02  unknown2  food()	JWPPPPPP
R#02  unknown2 ^ ^	VMNPOPPP
R#02  unknown3  food(-	WIPPPPPP
R#02  unknown3 ^ ^	NRMPTPPP
R#02 with food() ^ ^	OTNPOPPP
R#02 with food(-  food-)	PTMPPPPP
R#03  food() and food()	PNRPPPPP
R#03  food(-  food-)	SKSPPPPP
R#04  chatter  chatter	LPSPQPPP
R#04  food() ^ ^	TMOPQPPP
R#04 colon detail  food()	PPMPSPPP
R#05  unknown3  #05	MTPPPPPP
R#exact  #02  #w2	MNPPPUPP
R#exact  chatter  chatter	MPUPPPPP
R#exact  chatter  food(-	SMPPPPPP
R#exact  chatter ^ ^	WLNPOPPP
R#exact  detail  #exact	UNNPOPPP
R#exact  detail  detail(-	QQNPPPPP
R#exact  detail  food2	KUPPOPPP
R#exact  detail  food3	MTOPPPPP
R#exact  detail ^ ^	NKXQOPPP
R#exact  detail comma detail	SKQPPPPP
R#exact  food()  food(-	WKNPPPPP
R#exact  food()  unknown2	WIPPPPPP
R#exact  food() ^ ^	RMUONPPP
R#exact  food() comma detail	OULPPPPP
R#exact  food() comma detail(-	PVJPPPPP
R#exact  food() comma food()	OYHPOPPP
R#exact  food() comma food(-	PUKPPPPP
R#exact  food(-  chatter--	PJVPPPPP
R#exact  food(-  food--	PVLPPPPP
R#exact  food(- and food--	PULPPPPP
R#exact  food1  food()	JYNPPPPP
R#exact  food2  chatter	JPWPPPPP
R#exact  food2  detail	UKPPPPPP
R#exact  food2  food()	NSQPOPPP
R#exact  food2  food2	KWNPPPPP
R#exact  food2 ^ ^	XJQPNPPP
R#exact  measure  chatter	OKPPPVPP
R#exact  measure()  detail	PLPPPUPP
R#exact  unknown3  #exact	JXPOOPPP
R#exact  unknown3  food()	TKRPPPPP
R#exact colon food(-  food-)	PTMPPPPP
R#exact comma detail  food()	OULPPPPP
R#exact comma food()  #exact	PJXPPPPP
R#exact comma food() ^ ^	PUKPPPPP
R#exact stop food(-  food-)	PSOPOPPP
R#exact with chatter ^ ^	KPVPPPPP
R#unit  #exact  detail(-	PPPPPKVP
R#unit  chatter  detail	LVOPPPPP
R#unit  chatter  food(-	ULPPPPPP
R#unit  detail  detail	JPWPNPPP
R#unit  detail  food()	QULOOOPP
R#unit  detail comma #exact	NOTPOPPP
R#unit  food()  #unit	NUOPOPPP
R#unit  food()  chatter	OQPPQPPP
R#unit  food()  detail(-	PRNPPPPP
R#unit  food()  food2	PUKPPPPP
R#unit  food() ^ ^	NSTOLPPP
R#unit  food() and #exact	PMSPPPPP
R#unit  food() and a	PFZPPPPP
R#unit  food() and aunit	PSOPPPPP
R#unit  food() and food()	PWIPPPPP
R#unit  food() comma #exact	PTLPPPPP
R#unit  food() with food()	PMUPPPPP
R#unit  food(-  food-)	NQUOOOOO
R#unit  food(-  food--	PLSPRPPP
R#unit  food2  unknown2	TLPPPPPP
R#unit  food2 ^ ^	NSPPOPPP
R#unit  measure  food()	PVPPPLNP
R#unit  unknown2 ^ ^	MTPPOPPP
R#unit  unknown3  #unit	KWOPPPPP
R#unit  unknown3  food()	JVPROPPP
R#unit  unknown3  food(-	WKOPOPPP
R#unit  unknown3 ^ ^	TJQROPPP
R#unit comma food()  #unit	PTMPPPPP
R#unit with detail(-  food-)	PMSPPPPP
R#unit with food() ^ ^	OUNPOPPP
R#w0  food()  #w0	JQUPPPPP
R#w0  food()  food(-	TLOPQPPP
R#w0  food()  unknown2	LUOPPPPP
R#w0 with food() ^ ^	OVLPOPPP
R#w1  chatter  food(-	TMPPOPPP
R#w1  detail  detail(-	LUOPPPPP
R#w1  detail  food(-	WJPPPPPP
R#w1  food()  #w1	KPUPPPPP
R#w1  unknown3  food()	VKPPPPPP
R#w1 with food(-  food-)	PORPPPPP
R#w2  detail  food()	RQNPPPPP
R#w2  detail  food(-	WJPPPPPP
R#w2  detail()  chatter	KUPPPPPP
R#w2  detail()  food()	TLPPPPPP
R#w2  food()  chatter	NTOPPPPP
R#w2  food(-  food-)	NURPLPPP
R#w2  food2  food()	WIPPQPPP
R#w2  food2  unknown2	SMPPPPPP
R#w2  unknown3  food()	KROPUPPP
R#w2size  #w1 ^ ^	IPPPPPWP
R#x2  food()  food()	PKVPPPPP
R^  #0.02  food()	KOPPPVPP
R^  #0.02  food2	TPPPPMPP
R^  #0.02  unknown3	LOPPPUPP
R^  #0/00  chatter	VQPPPJPP
R^  #0/00  food()	NNPPPUPP
R^  #01  food()	NNPPPUPP
R^  #01  unknown3	NPPPPSPP
R^  #01 colon #exact	LOPPPVOP
R^  #01 comma #02	LOPPPUPP
R^  #01 stop food()	XOPPPIPP
R^  #01 stop food(-	TOPPPMPP
R^  #02  chatter	RPPPPNPP
R^  #02  detail	KOPPPVPP
R^  #02  food()	KNPPPXPP
R^  #02  food(-	LRPPPRPP
R^  #02  food1	TOPPPMPP
R^  #02  food2	MVPPPMPP
R^  #02  seller	LOPPPUPP
R^  #02  unknown1	XPPPPIPP
R^  #03  chatter	XOPPPIPP
R^  #03  detail	LOPPPUPP
R^  #03  detail(-	LOPPPUPP
R^  #03  food()	HQPPPYPP
R^  #03  food(-	JQPPPUPP
R^  #03  seller	KOPPPVPP
R^  #04  food()	FQPPPZPP
R^  #04  food(-	JPPPPWPP
R^  #04  food1	UNPPPMPP
R^  #04  food2	ISPPPTPP
R^  #04  unknown3	UNPPPMPP
R^  #05  chatter	KPPPPRPS
R^  #05  food(-	NTPPPOPP
R^  #exact  chatter	UPPPPKPP
R^  #exact  food()	NOPPPTOP
R^  #exact  food2	IPPPPWPP
R^  #exact  measure	VPPPPKPP
R^  #unit  food(-	QSPPPLPP
R^  #unit  seller	MNPPPWPP
R^  #unit colon #exact	NLPPPWOP
R^  #w0  chatter	VQPPPJPO
R^  #w0  food()	HQPPPYPP
R^  #w0  food(-	MQPPPRPP
R^  #w0  seller	MNPPPUPP
R^  #w0  unknown1	VPPPPJPP
R^  #w0  unknown3	MNPPPVPP
R^  #w1  chatter	UPPPPLPP
R^  #w1  food()	INPPPZPP
R^  #w2  chatter	MNPPPUPP
R^  #w2  detail()	OLPPPVPP
R^  #w2  detail(-	PNPPPSPP
R^  #w2  energy	NMPPPMPY
R^  #w2  unknown3	PVPPPJPP
R^  #w3  #w4	TOPPPMPP
R^  #w3  food(-	NOPPPSPP
R^  #w4  food()	KQPPPUPP
R^  a  chatter	SOPPPNPP
R^  a  food()	<PPPPePP
R^  a  food(-	GNPPP\\PP
R^  a  food2	QPPPPOPP
R^  a  unknown2	RPPPPNPP
R^  a  unknown3	IOPPPWPP
R^  asize  chatter	VPPPPJPP
R^  asize  food()	MNPPPUPP
R^  chatter  #03	WJPPPPPP
R^  chatter  #04	KUPPPPPP
R^  chatter  chatter	VNPPPOPP
R^  chatter  detail(-	JVPPPPPP
R^  chatter  energy	ULPPPPPP
R^  chatter  food()	PQPPPOPP
R^  chatter  food(-	KUPPPPPP
R^  chatter  food3	HXPPPPPP
R^  chatter  measure	IXPPPPPP
R^  chatter  unknown1	QOPPPPPP
R^  chatter  unknown2	UKPPPPPP
R^  chatter  unknown3	SMPPPPPP
R^  chatter colon food()	UKPPPPPP
R^  chatter with food()	TLPPPPPP
R^  chatter()  chatter	XIPPPPPP
R^  chatter()  food()	KXPPPNPP
R^  chatter()  food(-	GZPPPOPP
R^  detail  #04	WIPPPPPP
R^  detail  #exact	VJPPPPPP
R^  detail  a	UKPPPPPP
R^  detail  aunit	WIPPPPPP
R^  detail  chatter	YHPPPPPP
R^  detail  detail	IYPPPPPP
R^  detail  detail(-	IYOPOPPP
R^  detail  food()	I]NPONPP
R^  detail  food(-	E^OPOOPP
R^  detail  food2	LTPPPPPP
R^  detail  food3	JXOPPPPP
R^  detail  measure()	LTPPPPPP
R^  detail  unknown1	ZFPPPPPP
R^  detail  unknown2	[EPPPPPP
R^  detail  unknown3	TLPPPPPP
R^  detail()  chatter	SOPPPOPP
R^  detail()  food()	JYOPOOPP
R^  energy  chatter	PNPPPHOZ
R^  energy  detail(-	PPPPPUPK
R^  energy  food()	LOPPPZPK
R^  figure  food()	VKPPPPPP
R^  figure  food2	IWPPPPPP
R^  figure  unknown1	ULPPPPPP
R^  figure  unknown3	XIPPPOPP
R^  food()  #0/00	LTPPPPPP
R^  food()  #01	JVPPPPPP
R^  food()  #02	HXPPPPPP
R^  food()  #03	KUPPPPPP
R^  food()  #exact	D]PPPPPP
R^  food()  #unit	F[PPPOPP
R^  food()  #x2	IWPPPPPP
R^  food()  chatter	]CPPPPPP
R^  food()  food()	IZOPPOPP
R^  food()  food(-	IYOPPOPP
R^  food()  food1	^BPPPPPP
R^  food()  food2	UKPPPPPP
R^  food()  food3	SMPPPPPP
R^  food()  measure	RNPPPPPP
R^  food()  measure()	JVPPPPPP
R^  food()  unknown1	]CPPPPPP
R^  food()  unknown2	c=PPPPPP
R^  food()  unknown3	UKPPPPPP
R^  food() and #02	LTPPPPPP
R^  food() and chatter	TLPPPPPP
R^  food() and food()	LVOPPPPP
R^  food() and food(-	KUPPPPPP
R^  food() and measure	WIPPPPPP
R^  food() and unknown2	UKPPPPPP
R^  food() colon #02	TLPPPPPP
R^  food() colon #exact	LTPPPPPP
R^  food() colon chatter	XHPPPPPP
R^  food() colon food()	GYPPPPPP
R^  food() colon food(-	TLPPPPPP
R^  food() comma detail(-	KUPPPPPP
R^  food() comma food()	B^PPPPPP
R^  food() comma food(-	HXPPPPPP
R^  food() line food()	LTPPPPPP
R^  food() stop a	JVPPPPPP
R^  food() stop chatter	HXPPPPPP
R^  food() stop detail(-	JVPPPPPP
R^  food() stop food()	JVPPPPPP
R^  food() stop food(-	JVPPPPPP
R^  food() stop unknown1	KUPPPPPP
R^  food() with #02	JVPPPPPP
R^  food() with #exact	JVPPPPPP
R^  food() with #unit	HXPPPPPP
R^  food() with chatter	VJPPPPPP
R^  food() with detail	MSPPPPPP
R^  food() with food()	GZPPPPPP
R^  food() with food(-	LUPPPPPP
R^  food() with unknown2	UKPPPPPP
R^  food(- with food-)	NMVPPPPP
R^  food1  chatter	[GPPPOPP
R^  food1  detail	LUPPPPPP
R^  food1  food(-	IWPPPPPP
R^  food1  unknown3	KUPPPPPP
R^  food2  #02	UKPPPPPP
R^  food2  #exact	MSPPPPPP
R^  food2  chatter	b?PPPPPP
R^  food2  chatter(-	MTPPPPPP
R^  food2  detail(-	LUPPPPPP
R^  food2  food()	IZOPOOPP
R^  food2  food(-	JVPPPPPP
R^  food2  food3	JWPPPPPP
R^  food2  measure	MSPPPPPP
R^  food2  unknown1	VJPPPPPP
R^  food2  unknown2	YHPPOPPP
R^  food2  unknown3	YGPPPPPP
R^  food2 and unknown3	VKPPPOPP
R^  food2 comma detail	KUPPPPPP
R^  food2 with chatter	VKPPPPPP
R^  food2 with food()	JVPPPPPP
R^  food3  #02	IWPPPPPP
R^  food3  #04	TLPPPPPP
R^  food3  #exact	NSPPPOPP
R^  food3  #unit	LTPPPPPP
R^  food3  chatter	ULPPPPPP
R^  food3  detail	JVPPPPPP
R^  food3  detail(-	LUPPPPPP
R^  food3  energy	UKPPPPPP
R^  food3  food(-	F[PPPPPP
R^  food3  unknown1	LTPPPPPP
R^  food3 stop food()	UKPPPPPP
R^  measure  #03	MVPPPLPP
R^  measure  #exact	JOPPPWPP
R^  measure  chatter	WQPPPHPP
R^  measure  chatter(-	MNPPPVPP
R^  measure  food(-	LQPPPUPP
R^  measure  food1	RVPPPIPP
R^  measure  measure	JNPPPYPP
R^  measure  measure()	JNPPPYOP
R^  measure  milk()	OLPPPUPP
R^  measure  seller	KMPPPYPP
R^  measure  seller(-	MLPPPWPP
R^  measure  unknown3	TRPPPIPP
R^  measure()  food3	OMPPPTPP
R^  measure()  unknown3	PUPPPKPP
R^  seller  #02	TMPPPOPP
R^  seller  #03	UKPPPPPP
R^  seller  #unit	TLPPPPPP
R^  seller  chatter	SMPPPPPP
R^  seller  detail(-	IXPPPPPP
R^  seller  food()	F\\PPPOPP
R^  seller  food(-	F]PPPOPP
R^  seller  food3	KUPPPPPP
R^  seller  measure	VJPPPPPP
R^  seller  unknown3	JWPPPPPP
R^  seller(-  detail--	TLPPPPPP
R^  unknown1  chatter	VKPPPOPP
R^  unknown1  food2	JVPPPPPP
R^  unknown2  chatter	YIPPPOPP
R^  unknown2  detail	ULPPPPPP
R^  unknown2  detail(-	KUPPPPPP
R^  unknown2  energy	UKPPPPPP
R^  unknown2  food2	JVPPPPPP
R^  unknown2 and unknown2	LTPPPPPP
R^  unknown3  #02	XHPPPPPP
R^  unknown3  #04	VJPPPPPP
R^  unknown3  #05	YGPPPPPP
R^  unknown3  #exact	KVPPPPPP
R^  unknown3  #w0	JVPPPPPP
R^  unknown3  chatter	XIPPPOPP
R^  unknown3  detail	IWPPPPPP
R^  unknown3  figure	WIPPPPPP
R^  unknown3  food()	IXPPPPPP
R^  unknown3  food(-	F[PPPPPP
R^  unknown3  food3	JVPPPPPP
R^  unknown3  unknown1	XHPPPPPP
R^  unknown3 ^ ^	C^PPPPPP
R^  unknown3 and food3	UKPPPPPP
R^  unknown3 comma a	JVPPPPPP
R^  unknown3 comma detail(-	MTPPPPPP
R^  unknown3 comma food()	JVPPPPPP
R^  unknown3 comma food(-	KVPPPPPP
Ra  chatter  #03	IWPPPPPP
Ra  chatter  food(-	VJPPPPPP
Ra  chatter  food1	KUPPPPPP
Ra  chatter  measure	ZFPPPPPP
Ra  chatter  measure()	TMPPPPPP
Ra  detail  detail	MUOPPPPP
Ra  detail  food()	LOWPOPPP
Ra  detail  food(-	NMUPPPPP
Ra  detail ^ ^	UPLPPPPP
Ra  detail(-  food-)	QOTOOPOP
Ra  detail(-  food--	OTOPPPPP
Ra  food()  food(-	VJPPPPPP
Ra  food()  food1	LOUPPPPP
Ra  food()  measure()	YHOPPPPP
Ra  food() ^ ^	OOUONPPP
Ra  food() and a	QTKPPPPP
Ra  food() and food(-	MTPPPPPP
Ra  food() with detail(-	SSJPPPPP
Ra  food() with food()	KUPPPPPP
Ra  food2  chatter	NUOPOPPP
Ra  food2  food(-	VJPPPPPP
Ra  food3  chatter	JRRPRPPP
Ra  food3  food()	SKTPPPPP
Ra  food3 ^ ^	MWNPOPPP
Ra  measure() with food()	OUPPPLPP
Ra  unknown2  food(-	VKPPPPPP
Ra  unknown2 ^ ^	IXNPRPPP
Ra  unknown3  chatter	MSPPPPPP
Ra  unknown3  food()	]CPPPPPP
Ra  unknown3  food(-	SMPPPPPP
Ra  unknown3  measure	JVPPPPPP
Ra  unknown3 ^ ^	JZNPOPPP
Rasize  food() ^ ^	OPTOOPPP
Rasize  food(-  food-)	MWMPPPPP
Raunit  #w2  food()	PVPPPJPP
Raunit  chatter  food(-	WIPPPPPP
Raunit  detail  food()	JYOPOPPP
Raunit  detail  food(-	TNOPOPPP
Raunit  detail()  food()	SOOPPPPP
Raunit  detail(-  food--	PULPPPPP
Raunit  food()  chatter	I\\NOOOPP
Raunit  food()  food(-	VLOPPPPP
Raunit  food()  unknown2	TJQPPPPP
Raunit  food() ^ ^	PNVONPPP
Raunit  food() and a	PTMPPPPP
Raunit  food() and detail	PTMPPPPP
Raunit  food() comma chatter	LVOPPPPP
Raunit  food(-  food--	OTMPPPPP
Raunit  food1  food2	TLPPPPPP
Raunit  food2  food(-	WJOPPPPP
Raunit  food2 ^ ^	PTLPPPPP
Raunit  food3  food()	WIPPPPPP
Raunit  food3 ^ ^	OVLPPPPP
Raunit  unknown2  food(-	WKPPPPPP
Raunit  unknown3  food()	TMPPPPPP
Raunit  unknown3 ^ ^	KXNPPPPP
Rchatter  #01  chatter	UPPPPLOP
Rchatter  #02  detail	NPPPPTNP
Rchatter  #02  food()	MOPPPTPP
Rchatter  #02  unknown3	TPPPPLPP
Rchatter  #03 ^ ^	LPPPRORR
Rchatter  #exact  detail	TPPPPJSP
Rchatter  #exact  detail(-	OPPPPTMP
Rchatter  #exact  food(-	LPPPPXLP
Rchatter  #exact  food3	OPPPPVKP
Rchatter  #exact  measure	KPPPPUPP
Rchatter  #unit  food()	QOPPPVLP
Rchatter  #w0  food()	SPMPPRQM
Rchatter  #w0  food(-	JPPPPWOP
Rchatter  #w0 ^ ^	MOOPPONX
Rchatter  #w0 with food()	NPPPPOUO
Rchatter  #w1  chatter	VPPPPKOP
Rchatter  #w1  food()	KPPPPVOP
Rchatter  #w1  food(-	MPPPSRNP
Rchatter  #w1 with food()	OPPPPNSP
Rchatter  #w2  detail	KPPPPTRP
Rchatter  #w2  food(-	POPPQROP
Rchatter  #w2 comma unknown1	TPPPPNMP
Rchatter  #w3  chatter	SPPPPOOP
Rchatter  a  detail(-	LPPPPUPP
Rchatter  a  food1	RPPPPKRP
Rchatter  a  unknown1	UPPPPKPP
Rchatter  asize  chatter	TPPPPPMP
Rchatter  asize  detail(-	MPPPPTOP
Rchatter  aunit ^ ^	MPPPPMQV
Rchatter  chatter  food()	IPRPVPPP
Rchatter  chatter  unknown1	JPOPWPPP
Rchatter  detail  chatter	SNROOPPP
Rchatter  detail  detail(-	TNPPOPPP
Rchatter  detail  food()	HRYOOPPP
Rchatter  detail  food3	MOUPOPPP
Rchatter  detail ^ ^	VOGOWPPP
Rchatter  detail with food()	KPOPVPPP
Rchatter  detail()  food()	LOVPOPPP
Rchatter  detail(-  food-)	RMROROOO
Rchatter  energy  food()	OPPPPUPL
Rchatter  energy stop chatter	TPPPPORL
Rchatter  figure  chatter	UNOPOPPP
Rchatter  food()  #02	KSMPUPPP
Rchatter  food()  #exact	MTMPSPPP
Rchatter  food()  #unit	IUPPSPPP
Rchatter  food()  chatter	RRNPOPOP
Rchatter  food()  detail	UNNPPPPP
Rchatter  food()  energy	VJPPPPPP
Rchatter  food()  food()	CTVOUPPP
Rchatter  food()  food(-	IQUOQPPP
Rchatter  food()  food2	SLRPOPPP
Rchatter  food()  measure	NQTPOPPP
Rchatter  food()  unknown1	VOLOPPPP
Rchatter  food()  unknown2	]IKOOPPP
Rchatter  food()  unknown3	SKRPPPPP
Rchatter  food() ^ ^	WPJPPPOP
Rchatter  food() and a	MSNPQPPP
Rchatter  food() and aunit	MUNPPPPP
Rchatter  food() and detail(-	IURPPPPP
Rchatter  food() and food()	JURPPPPP
Rchatter  food() and food(-	JTQORPPP
Rchatter  food() colon food()	KUPPPPPP
Rchatter  food() comma #unit	VNLPPPPP
Rchatter  food() comma detail(-	PLTPPPPP
Rchatter  food() comma food()	FQWOSPPP
Rchatter  food() comma unknown1	TMPPPPPP
Rchatter  food() line figure	MTPPPPPP
Rchatter  food() stop a	TLPPPPPP
Rchatter  food() stop aunit	VJPPPPPP
Rchatter  food() stop chatter	UMOPPPPP
Rchatter  food() stop detail(-	VJPPPPPP
Rchatter  food() stop food()	VJPPPPPP
Rchatter  food() stop food(-	UKPPPPPP
Rchatter  food() stop unknown1	VKPPPPPP
Rchatter  food() with chatter	MUOPPPPP
Rchatter  food() with detail(-	IXOPPOPP
Rchatter  food() with food()	E[QPPPPP
Rchatter  food() with unknown1	WIPPPPPP
Rchatter  food() with unknown2	VJPPPPPP
Rchatter  food(-  food-)	RMTOPOOP
Rchatter  food(-  food--	MROPSPPP
Rchatter  food1  food()	KQRPRPPP
Rchatter  food1 ^ ^	WOOPLPOP
Rchatter  food2 ^ ^	TMPQPPOP
Rchatter  food3 ^ ^	XMMOPPOP
Rchatter  food3 and food()	JPWPPPPP
Rchatter  measure  chatter	ROOPQLTP
Rchatter  measure  detail(-	KPPPPVPP
Rchatter  measure  food(-	LPPPQVNP
Rchatter  measure  measure	MOOPURNO
Rchatter  measure ^ ^	VQQONPMO
Rchatter  measure()  food()	NPPPOVNP
Rchatter  measure()  unknown1	TOPPPLPP
Rchatter  unknown1 ^ ^	LPOPVPPP
Rchatter  unknown2  food()	IPWPPPPP
Rchatter  unknown2 ^ ^	SNMOTPOO
Rchatter  unknown3  measure	LPRPRPPP
Rchatter  unknown3 ^ ^	XLNOQPOO
Rchatter  unknown3 and food()	HPXPPPPP
Rchatter and food()  chatter	IXPPPPPP
Rchatter colon food(-  food-)	LVPPOPPP
Rchatter comma #02  unknown2	TPPPPLPP
Rchatter comma a  food()	JPPPPVPP
Rchatter comma a  food(-	VPPPPJPP
Rchatter comma food()  chatter	VRKOOPOP
Rchatter comma food()  food()	JQVPPPPP
Rchatter comma food()  unknown1	UNNPPPPP
Rchatter with #02  food()	MPOPPTPP
Rchatter with a  food()	UPPPOLPP
Rchatter with a  food2	WPPPPJPP
Rchatter with detail  food()	MQSOQOPP
Rchatter with food()  chatter	SRLPOPPP
Rchatter with food()  food1	UPKPPPPP
Rchatter with food()  food2	KNWPPPPP
Rchatter with food() and a	PUKPPPPP
Rchatter with food() and detail	OLVPPPPP
Rchatter with food2 ^ ^	RORPNPPP
Rchatter with unknown3 ^ ^	ONUPPPPP
Rchatter()  food(-  food-)	PJNSVPPP
Rchatter(-  food--  food-)	OOMOXPOP
Rdetail  #05 ^ ^	LOPPPPPU
Rdetail  #exact  food(-	OPPPPKVP
Rdetail  #w0  food()	MPVPPOOO
Rdetail  a  chatter	KPPPPKYP
Rdetail  a  food()	QPPPPUKP
Rdetail  a  food(-	OPPPPULP
Rdetail  a ^ ^	KPPPPNXP
Rdetail  a with food()	OPPPPJWP
Rdetail  aunit  food()	OPPPPWKP
Rdetail  aunit  food(-	UPPPPMOP
Rdetail  aunit ^ ^	LPPPPPUP
Rdetail  chatter(-  food-)	QMNNVPPP
Rdetail  detail  chatter	POJSSPPP
Rdetail  detail  detail	OSJPTPPP
Rdetail  detail  food()	JQOOXPPP
Rdetail  detail  food(-	PQOOSPPP
Rdetail  detail  measure	PPVOKPPP
Rdetail  detail()  food()	KUNPSPPP
Rdetail  detail(-  food-)	NNJO[PPP
Rdetail  detail(-  food--	PLPPUPPP
Rdetail  food()  #exact	PVMPMPPP
Rdetail  food()  chatter	UMMPRPPP
Rdetail  food()  food()	LSKPWPPP
Rdetail  food()  food(-	ONKPXPPP
Rdetail  food()  food2	OMPPUPPP
Rdetail  food() ^ ^	NRMMWPPP
Rdetail  food() and a	OTLORPPP
Rdetail  food() and aunit	NUNPOPPP
Rdetail  food() and food()	MQJPXPPP
Rdetail  food() and food(-	PPKPUPPP
Rdetail  food() comma food()	OPIPXPPP
Rdetail  food() comma food(-	PPKPUPPP
Rdetail  food() with food()	IQXPOPPP
Rdetail  food(-  food-)	NOIO]OOO
Rdetail  food(- and food-)	SKPPRPPP
Rdetail  food2  food()	KSNPUPPP
Rdetail  food2 ^ ^	NTMORPPP
Rdetail  food3 ^ ^	PSMPRPPP
Rdetail  measure  food()	NRPPSPNP
Rdetail  measure  measure	OPNPNPWN
Rdetail  measure ^ ^	PPMPOPTP
Rdetail  unknown2 ^ ^	SPSPKPPP
Rdetail  unknown3  food()	NNRPSPPP
Rdetail  unknown3 ^ ^	MNNOYPPP
Rdetail and detail  chatter	NPMPUPPP
Rdetail colon food(-  food-)	SLJPWPPP
Rdetail comma #exact ^ ^	PPPPPPVK
Rdetail comma chatter  detail	JPTPSPPP
Rdetail comma detail  food()	SSLPOPPP
Rdetail comma detail with food()	OOMPVPPP
Rdetail comma food()  #exact	PXHPPPPP
Rdetail comma food()  #unit	PUKPPPPP
Rdetail comma food()  chatter	UKPPPPPP
Rdetail comma measure comma #exact	PPNPVONP
Rdetail stop food() ^ ^	PKPPUPPP
Rdetail with detail  food()	MLTPTPPP
Rdetail with detail(-  food-)	POSPOPPP
Rdetail with food() ^ ^	NJUOUPPP
Rdetail with food() and food()	OJSPTPPP
Rdetail with food() and food(-	PTMPPPPP
Rdetail with food(-  food-)	PLSPRPPP
Rdetail with food2  food()	MNVPQPPP
Rdetail with unknown3 ^ ^	KOVPPPPP
Rdetail()  detail  food()	JWQPNPPP
Rdetail()  detail(-  food-)	OOLPVPPP
Rdetail()  food()  food()	NRNPRPPP
Rdetail()  food2  food()	OSNPPPPP
Rdetail()  food3  food()	OOMPUPPP
Rdetail() and food() ^ ^	PMNPUPPP
Rdetail() stop unknown1  food()	LPPPTPPP
Rdetail() with detail(-  food-)	PNNPTPPP
Rdetail(-  detail--  food-)	OOMOXOOO
Rdetail(-  food-)  #exact	PXPPJPPP
Rdetail(-  food-) ^ ^	HVLOYPOO
Rdetail(-  food--  food-)	QNMOWOOO
Renergy  #exact  food()	SPPPPMPP
Renergy  aunit ^ ^	TPPPPPMP
Renergy  food() ^ ^	NTOPOPPP
Rfigure  figure  unknown1	LTPPPPPP
Rfigure  figure  unknown3	JVPPPPPP
Rfood()  #0/00  food()	PPOPNVMP
Rfood()  #01  food()	PPPPOUMP
Rfood()  #02  chatter	TPPPNNPP
Rfood()  #02  chatter(-	PPPPSRLP
Rfood()  #02  detail	PPPPUMMP
Rfood()  #02  detail(-	NPPPPVLP
Rfood()  #02  figure	LPPPOPVP
Rfood()  #02  food()	OPPPNWNP
Rfood()  #02  unknown3	WPPPOQIP
Rfood()  #02 ^ ^	NPPPNOSR
Rfood()  #02 stop food()	SPPPPPMP
Rfood()  #03  detail	PPPPPTLP
Rfood()  #04  chatter	MPPPMPVP
Rfood()  #04  unknown3	TPPPNPOP
Rfood()  #05  food()	MPPPLPXP
Rfood()  #05 ^ ^	NOPPNPVP
Rfood()  #exact  chatter	SPPPONLT
Rfood()  #exact  detail	RPPPRMMR
Rfood()  #exact  food()	OPPPOUNO
Rfood()  #exact  unknown1	SPPPPPKS
Rfood()  #unit  #01	PPPPPLTP
Rfood()  #unit and food()	PPPPPMTP
Rfood()  #w0  food()	PQSPOPMO
Rfood()  #w0  food3	OPPPUMPP
Rfood()  a  detail(-	OPPPMTPP
Rfood()  a  food()	SPPPJSPP
Rfood()  a  food1	UPPPPKPP
Rfood()  aunit  food()	OPPPOVLP
Rfood()  chatter  #02	TPPPMPPP
Rfood()  chatter  chatter	WNQPKPPP
Rfood()  chatter  food1	SPPPNPPP
Rfood()  chatter  unknown1	VPOPKPPP
Rfood()  chatter  unknown2	QPVPJPPP
Rfood()  chatter  unknown3	XPMPLPPP
Rfood()  chatter with detail(-	TPPPMPPP
Rfood()  chatter with food()	UONPNPPP
Rfood()  detail  #exact	OMWPNPPP
Rfood()  detail  #unit	ONNPUPPP
Rfood()  detail  chatter	[NLOLPPP
Rfood()  detail  detail	TNQQLPPP
Rfood()  detail  figure	VPKPOPPP
Rfood()  detail  food()	IXQOPPPP
Rfood()  detail  food(-	JPOPXPPP
Rfood()  detail  unknown2	QPOPPPPP
Rfood()  detail  unknown3	SPTPJPPP
Rfood()  detail and food()	MPNPUPPP
Rfood()  detail with chatter	TPMPOPPP
Rfood()  detail with detail	VPLPOPPP
Rfood()  detail with detail(-	XOLPMPPP
Rfood()  detail with food()	_NGPMPPP
Rfood()  detail with food(-	VOMPNPPP
Rfood()  detail with food2	WNMPOPPP
Rfood()  detail with food3	LPTROPPP
Rfood()  detail with unknown3	VPLPOPPP
Rfood()  detail(-  food-)	PSSPLPOP
Rfood()  figure  chatter	VNPPMPPP
Rfood()  food()  #01	PSOPNPPP
Rfood()  food()  #unit	N[MPIPPP
Rfood()  food()  #w0	PSLPQPPP
Rfood()  food()  #w1	SOKPSPPP
Rfood()  food()  chatter	PJPOXPPP
Rfood()  food()  chatter(-	OWLPNPPP
Rfood()  food()  detail	OKTPRPPP
Rfood()  food()  detail(-	PUOPNPPP
Rfood()  food()  food()	NTVOJPPP
Rfood()  food()  food(-	OVPPLPPP
Rfood()  food()  food1	OOMPUPPP
Rfood()  food()  food2	QOVPKPPP
Rfood()  food()  unknown1	TLQQOPPP
Rfood()  food()  unknown3	TRQPHPPP
Rfood()  food() ^ ^	OWSOJPPP
Rfood()  food() and aunit	PPKPUPPP
Rfood()  food() and food()	PIZPMPPP
Rfood()  food() colon food()	PKOPVPPP
Rfood()  food() comma #exact	PKQPTPPP
Rfood()  food() comma #unit	PNVPMPPP
Rfood()  food() comma chatter	OOZPIPPP
Rfood()  food() comma detail	NLRPUPPP
Rfood()  food() comma food()	PMOPUPPP
Rfood()  food() comma food(-	PPHPXPPP
Rfood()  food() line chatter	PUPPKPPP
Rfood()  food() stop #01	PPVPJPPP
Rfood()  food() with food()	RONPQPPP
Rfood()  food(-  food-)	OUTOKPOP
Rfood()  food1  #03	UPPPKPPP
Rfood()  food1  chatter	VPRPIPPP
Rfood()  food1  food()	MOXPMPPP
Rfood()  food1 with food()	UPOPLPPP
Rfood()  food2  #exact	NLQPUPPP
Rfood()  food2  detail	VSOPIPPP
Rfood()  food2  food()	MQYPKPPP
Rfood()  food2  unknown3	XPLPLPPP
Rfood()  food2 ^ ^	NOMOZPOP
Rfood()  food2 with aunit	TPPPMPPP
Rfood()  food2 with food()	ZNPPIPPP
Rfood()  food3  #unit	MMMPZPPP
Rfood()  food3  food()	QTSPJPOP
Rfood()  food3  food3	SSRPHPPP
Rfood()  food3 comma food()	PPKPVPPP
Rfood()  food3 with food(-	PPUPKPPP
Rfood()  measure  #unit	PPPPPULP
Rfood()  measure  #w1	XPOPLOOP
Rfood()  measure  food()	PQSPPSJO
Rfood()  measure  food(-	PONPQVLP
Rfood()  measure  measure	QOOPNPPS
Rfood()  measure  measure()	PPOPLKTV
Rfood()  measure  unknown3	SSSPOOJP
Rfood()  measure ^ ^	NPPPUOMP
Rfood()  milk(-  food-)	PUPPKPPP
Rfood()  milk(-  milk-)	PMOPTPPP
Rfood()  unknown1  #01	JPPPVPPP
Rfood()  unknown1  chatter	WPPPJPPP
Rfood()  unknown1  food()	VOSPIPPP
Rfood()  unknown1  food(-	UPPPLPPP
Rfood()  unknown2  chatter	\\PNPHPPP
Rfood()  unknown2  unknown2	UPPPLPPP
Rfood()  unknown2 ^ ^	MONPVPPP
Rfood()  unknown2 and food()	MPOPTPPP
Rfood()  unknown2 with food()	WOOPLPPP
Rfood()  unknown3  #exact	LLOPYPPP
Rfood()  unknown3  chatter	XPNPKPPP
Rfood()  unknown3  detail	LOSPSPPP
Rfood()  unknown3  food()	OSSQJPPP
Rfood()  unknown3  food(-	KSTPOPPP
Rfood()  unknown3  measure	PUQPJPPP
Rfood()  unknown3  measure()	MOOPUPPP
Rfood()  unknown3  unknown2	SNSPLPPP
Rfood()  unknown3 with food(-	VOOPLPPP
Rfood()  unknown3 with unknown3	LOPPUPPP
Rfood() and a  detail(-	MPPPPTPP
Rfood() and aunit  food()	NOOPPUPP
Rfood() and chatter with food()	RPNPPPPP
Rfood() and detail  unknown3	MVOPNPPP
Rfood() and detail ^ ^	WPJPOPPP
Rfood() and detail with food()	UPLPOPPP
Rfood() and detail(-  food--	PLNPWPPP
Rfood() and food()  #exact	PTRPJPPP
Rfood() and food()  chatter	QYQQEPPP
Rfood() and food()  detail(-	PIPPWPPP
Rfood() and food()  energy	PUQPKPPP
Rfood() and food()  food()	OFMP_PPP
Rfood() and food()  food(-	PJOPXPPP
Rfood() and food()  food2	PJRPUPPP
Rfood() and food()  unknown1	PTQPKPPP
Rfood() and food()  unknown3	PSMPPPPP
Rfood() and food() ^ ^	QUTRFOOO
Rfood() and food() and a	PSPPMPPP
Rfood() and food() and food()	PTPPMPPP
Rfood() and food() comma chatter	QSMOQOPP
Rfood() and food() comma detail	PKOPWPPP
Rfood() and food() stop chatter	NVPPMPPP
Rfood() and food() with food(-	PJQPUPPP
Rfood() and food(-  food--	PNPPRPPP
Rfood() and food3  food()	OUPPMPPP
Rfood() and food3 ^ ^	QNTPOPPP
Rfood() and unknown3  chatter	TNQPNOPP
Rfood() colon #01  food()	OPPPNWMP
Rfood() colon #01 ^ ^	MPPPOOVP
Rfood() colon #02 ^ ^	NPPPPNUP
Rfood() colon #exact  food()	PPPPPULP
Rfood() colon #exact stop food()	PPPPPNSP
Rfood() colon detail  food()	TOQPMPPP
Rfood() colon food()  food()	PNSPOPPP
Rfood() colon food() and detail()	POLPUPPP
Rfood() colon food(-  food-)	OLWPNPPP
Rfood() comma #exact  chatter	PPPPPKTQ
Rfood() comma #exact  food()	OPOPPWMN
Rfood() comma #exact ^ ^	OPPPPOMU
Rfood() comma #unit  food()	OPOPOYLO
Rfood() comma #w1  food()	MPPPPTOP
Rfood() comma a  food()	MPPPOUPP
Rfood() comma a  unknown1	TPPPPMPP
Rfood() comma chatter  chatter	POTPNPPP
Rfood() comma chatter  detail	KOUPQPPP
Rfood() comma chatter comma detail	KPPPUPPP
Rfood() comma chatter with food()	KPQPUPPP
Rfood() comma detail  chatter	TOKPTPPP
Rfood() comma detail  detail	SOJPTPPP
Rfood() comma detail  food()	SQQOKPPP
Rfood() comma detail  food(-	SRMPNPPP
Rfood() comma detail  food1	MPMPVPPP
Rfood() comma detail and detail	NPTPOPPP
Rfood() comma detail and detail()	RPQPMPPP
Rfood() comma detail colon detail	PPTPLPPP
Rfood() comma detail comma #unit	NNVPNPPP
Rfood() comma detail comma detail	OPYPIPPP
Rfood() comma detail comma unknown1	OPNPTPPP
Rfood() comma detail with chatter	NPWPKPPP
Rfood() comma detail with detail	MPSPPPPP
Rfood() comma detail(-  detail--	PTLPPPPP
Rfood() comma energy  chatter	OPPPOMTR
Rfood() comma energy  detail(-	PPPPPTLP
Rfood() comma energy  food()	OOPPPXLN
Rfood() comma food()  #exact	OaBPOPPP
Rfood() comma food()  #unit	O\\IOLPPP
Rfood() comma food()  #w1	ONSPOPPP
Rfood() comma food()  chatter	UHYPKPPP
Rfood() comma food()  detail	QHVPQPPP
Rfood() comma food()  energy	OWKPNPPP
Rfood() comma food()  food()	OLVPOPPP
Rfood() comma food()  measure	RLSPOPPP
Rfood() comma food()  unknown2	WLOPNPPP
Rfood() comma food() and aunit	PVMPNPPP
Rfood() comma food() and food()	OLQOVOPP
Rfood() comma food() comma chatter	OKXPNPPP
Rfood() comma food() comma detail(-	PVLPNPPP
Rfood() comma food() with chatter	RMUPMPPP
Rfood() comma food() with food()	PKRPSPPP
Rfood() comma food() with measure	PXHPPPPP
Rfood() comma food1  chatter	VOOPMPPP
Rfood() comma food1  food3	NPPPSPPP
Rfood() comma food2  #exact	PULPOPPP
Rfood() comma food2  chatter	ROUPLPPP
Rfood() comma food2 with food()	UPLPPPPP
Rfood() comma food3  food()	VOOPKPPP
Rfood() comma measure  food()	NOOPM\\NO
Rfood() comma measure  food(-	OOMPOXOO
Rfood() comma measure comma detail	NPWPLPPP
Rfood() comma unknown2  chatter	UONPOPPP
Rfood() comma unknown2  detail	JPVPPPPP
Rfood() comma unknown2 ^ ^	NOTPOPPP
Rfood() comma unknown3  energy	KVOPPPPP
Rfood() comma unknown3  food()	TLQPPPPP
Rfood() comma unknown3 ^ ^	OLVPPPPP
Rfood() line #02 stop food()	SPPPPMPP
Rfood() line food() line food()	ONUPOPPP
Rfood() line measure  food()	NOOPOVOP
Rfood() stop #unit line food()	PPPPPMUO
Rfood() stop a  chatter	KPPPPVOP
Rfood() stop a  detail	UPPPPKPP
Rfood() stop food() ^ ^	OVMPOPPP
Rfood() stop food(-  food-)	OXLONPPP
Rfood() with #02  food()	MPOPPVNP
Rfood() with a  chatter	TPPPRJPP
Rfood() with a  food()	MPOPSSPP
Rfood() with a  food3	LPPPNVPP
Rfood() with aunit  food()	LOPPOXOP
Rfood() with aunit  food(-	JPPPPWPP
Rfood() with chatter ^ ^	VOJPRPPP
Rfood() with detail  food2	KPOPVPPP
Rfood() with detail ^ ^	PPUPKPPP
Rfood() with detail(-  food--	PTMPPPPP
Rfood() with food()  chatter	SWLOLOPO
Rfood() with food()  detail(-	OKPPUPPP
Rfood() with food()  food()	OIVPSPPP
Rfood() with food()  food1	TKRPNPPP
Rfood() with food()  food2	ULRPNPPP
Rfood() with food()  measure	QUIPQPPP
Rfood() with food()  unknown2	XNKPOPPP
Rfood() with food() and a	OUOPMPPP
Rfood() with food() and chatter(-	PWJPPPPP
Rfood() with food() and detail(-	PTJPSPPP
Rfood() with food() and food()	PNVPMPPP
Rfood() with food() and food2	VJNPRPPP
Rfood() with food() and food3	XKMPOPPP
Rfood() with food() and unknown3	VIQPPPPP
Rfood() with food() comma #exact	POMPUPPP
Rfood() with food() comma detail	OLKPZPPP
Rfood() with food() comma food()	OJ[PMPPP
Rfood() with food() stop a	OSOPOPPP
Rfood() with food() with chatter	OMVPNPPP
Rfood() with food() with food()	PMSPPPPP
Rfood() with food3  chatter	WMMPPPPP
Rfood() with food3  food()	MMWPOPPP
Rfood() with food3 and food()	OWJPPPPP
Rfood() with food3 and food(-	OMVPOPPP
Rfood() with measure  food()	KORPOVOP
Rfood() with unknown2  food()	KOWPPPPP
Rfood() with unknown2 ^ ^	TPOPNPPP
Rfood() with unknown3 and food()	MPTPOPPP
Rfood(-  detail--  food-)	ONQOUOOO
Rfood(-  food-)  #02	OSPPNPPP
Rfood(-  food-)  chatter	RKOOXOOO
Rfood(-  food-)  detail	PMSPPPPP
Rfood(-  food-)  detail(-	QVRPHPPP
Rfood(-  food-)  energy	OOMPUPPP
Rfood(-  food-)  food()	OWRPIPPP
Rfood(-  food-)  food(-	PTPPMPPP
Rfood(-  food-)  unknown1	ONNPUPPP
Rfood(-  food-) and food(-	PMNPVPPP
Rfood(-  food-) comma food()	OOMPTPPP
Rfood(-  food--  food-)	PNSOSOOO
Rfood(-  measure--  food-)	OONOUPOP
Rfood(- and food-)  food(-	PNPPUPPP
Rfood(- and food-) comma food()	POLPVPPP
Rfood(- and food-) with aunit	PWPPIPPP
Rfood(- and food-) with chatter	PURPJPPP
Rfood(- and food--  food-)	OQOOUOOO
Rfood(- with food-) and food()	PSQPKPPP
Rfood(- with food-) comma food(-	PPLPUPPP
Rfood-)  #01  detail(-	PPPPPWIP
Rfood-)  #01  food(-	PPPPPVKP
Rfood-)  #01size  food()	PPPPPWJP
Rfood-)  #02  detail(-	PPPPPXIP
Rfood-)  #02  unknown3	QPRPRPKP
Rfood-)  #03  chatter	UPPPPPKP
Rfood-)  #04  food()	NPUPNMSP
Rfood-)  #04  unknown3	UPPPOPMP
Rfood-)  #05  unknown3	WPOPNOOP
Rfood-)  #exact  chatter	NPPPOKUR
Rfood-)  #exact  detail	SPPPQMPO
Rfood-)  #exact  unknown1	OPPPOLWO
Rfood-)  #exact  unknown3	NPPPNUOP
Rfood-)  #unit  chatter	OPOPOMWO
Rfood-)  #unit  chatter(-	PPPPPUKP
Rfood-)  #unit  detail	PPTPPLQP
Rfood-)  #unit  detail(-	PPPPPPQP
Rfood-)  #w0  food()	RORPOSKO
Rfood-)  #w0  food(-	OPOPPTOP
Rfood-)  #w0 with food()	PPPPPORP
Rfood-)  #w1 ^ ^	OPPPOOTP
Rfood-)  a  food()	MPPPMWPP
Rfood-)  chatter  chatter	ZRNPIPOP
Rfood-)  chatter  detail	YOMPKPPP
Rfood-)  chatter  food()	JTWPKPPP
Rfood-)  chatter  unknown3	UOOPLPPP
Rfood-)  chatter(-  food-)	RRTOIPOP
Rfood-)  chatter(-  food--	PUPPKPPP
Rfood-)  detail  #exact	NNYPLPPP
Rfood-)  detail  #unit	UNQPLPPP
Rfood-)  detail  #w1	YNLPMPPP
Rfood-)  detail  chatter	UNSPKPPP
Rfood-)  detail  detail	OOSPPPPP
Rfood-)  detail  food()	KZQPKPPP
Rfood-)  detail  unknown1	PNTOOPPP
Rfood-)  detail with food()	YNNPLPPP
Rfood-)  detail()  food()	OSTPKPPP
Rfood-)  detail(-  food-)	PTSPJPPP
Rfood-)  food()  #01	PZLPJPPP
Rfood-)  food()  #02	OVNPMPPP
Rfood-)  food()  #exact	PPPPPPPP
Rfood-)  food()  a	PUOPLPPP
Rfood-)  food()  chatter(-	PVQPJPPP
Rfood-)  food()  detail(-	PWOPKPPP
Rfood-)  food()  food()	OVVPGPPP
Rfood-)  food()  food(-	PYNPJPPP
Rfood-)  food()  food2	RKTPOPPP
Rfood-)  food()  food3	PRWPGPPP
Rfood-)  food()  unknown2	ORTPKPPP
Rfood-)  food()  unknown3	OSSPJPPP
Rfood-)  food() ^ ^	NSTOLPPP
Rfood-)  food() and #unit	PPJPVPPP
Rfood-)  food() and detail(-	PNTPNPPP
Rfood-)  food() and food()	POZPHPPP
Rfood-)  food() comma #02	PPMPSPPP
Rfood-)  food() comma food()	OMXPLPPP
Rfood-)  food() comma food(-	PMYPJPPP
Rfood-)  food() with detail	PNMPTPPP
Rfood-)  food() with food()	RIOPVPPP
Rfood-)  food() with measure	TNSPLPPP
Rfood-)  food(-  detail--	PVPPJPPP
Rfood-)  food(-  food-)	PUROJPOP
Rfood-)  food(-  food--	POUPMPPP
Rfood-)  food1  chatter	WPPPJPPP
Rfood-)  food1  food()	NTRPLPPP
Rfood-)  food1 ^ ^	LPPPUPPP
Rfood-)  food1 with detail(-	LPPPUPPP
Rfood-)  food1 with food()	VPPPJPPP
Rfood-)  food1 with food(-	TPPPMPPP
Rfood-)  food2  detail	VPMPMPPP
Rfood-)  food2  food()	ORUPJPPP
Rfood-)  food2  unknown1	VPPPKPPP
Rfood-)  food2 ^ ^	LRTPOPPP
Rfood-)  food3  chatter	WNRPIPPP
Rfood-)  food3  detail	XNMPNPPP
Rfood-)  food3  food()	OTSPIPPP
Rfood-)  food3  food(-	OOVPMPPP
Rfood-)  food3  food1	MURPMPPP
Rfood-)  food3  unknown3	WQMPKPPP
Rfood-)  food3 ^ ^	WOQPIPPP
Rfood-)  measure  #01	OPPPLMXP
Rfood-)  measure  detail	PONPRMUP
Rfood-)  measure  detail(-	PPPPRSLP
Rfood-)  measure  food()	QPOPM\\GP
Rfood-)  measure  measure	OPNPKOYQ
Rfood-)  measure ^ ^	LOSPNOUO
Rfood-)  measure and a	OPRPTPKP
Rfood-)  measure colon food()	OPOPTPNP
Rfood-)  measure with aunit	PPMPUPOP
Rfood-)  measure() ^ ^	MOPPWPNP
Rfood-)  unknown1  chatter	VPOPLPPP
Rfood-)  unknown1  detail	JPPPVPPP
Rfood-)  unknown1  food()	UOTPHPPP
Rfood-)  unknown2  food()	MURPLPPP
Rfood-)  unknown2  food2	WPOPKPPP
Rfood-)  unknown2 with food()	VOOPMPPP
Rfood-)  unknown3  #01	TPPPMPPP
Rfood-)  unknown3  food()	LVRPLPPP
Rfood-)  unknown3  food2	WNOPNPPP
Rfood-)  unknown3  food3	TMRPMPPP
Rfood-)  unknown3  measure	JRSPQPPP
Rfood-)  unknown3  unknown3	[MMPMPPP
Rfood-) and a  chatter	TPPPPJRP
Rfood-) and a  food(-	KPPPOVPP
Rfood-) and chatter  #w0	ULPPPPPP
Rfood-) and chatter  chatter	WOOPLOPP
Rfood-) and chatter(-  food-)	OLQPUPPP
Rfood-) and detail  food()	MQTPPPPP
Rfood-) and detail  food(-	NXOPKPPP
Rfood-) and detail(-  detail--	PLPPTPPP
Rfood-) and food()  chatter	QVQPHPPP
Rfood-) and food()  food()	PIOPZPPP
Rfood-) and food()  food(-	PKPPUPPP
Rfood-) and food() ^ ^	NYSOHPOP
Rfood-) and food() comma unknown2	PSPPMPPP
Rfood-) and food() with a	PJPPVPPP
Rfood-) and food1  food()	OVNPMPPP
Rfood-) and food2 ^ ^	NUQPLPPP
Rfood-) colon #exact  food()	PPPPPWJP
Rfood-) colon #unit  food()	PPPPPULP
Rfood-) colon #unit ^ ^	OPPPPNVN
Rfood-) colon detail  food()	POWPLPPP
Rfood-) colon detail(-  food-)	POSPOPPP
Rfood-) colon energy ^ ^	PPPPPPUL
Rfood-) colon food()  chatter	VPJPPPPP
Rfood-) colon food(-  food-)	PMUPPPPP
Rfood-) colon food2  food()	NOWPMPPP
Rfood-) colon food3 comma food()	OOVPLPPP
Rfood-) comma #02  unknown3	OPPPPVMP
Rfood-) comma #exact  food()	PPPPPVLP
Rfood-) comma #exact  unknown3	PPPPPWJP
Rfood-) comma #exact ^ ^	OPPPPOVM
Rfood-) comma #exact with chatter	PPPPPLTP
Rfood-) comma #unit  food()	OOOPOXLO
Rfood-) comma a  chatter	MPPPPMWP
Rfood-) comma a  detail(-	UPPPPKPP
Rfood-) comma a  food(-	MPPPOVOP
Rfood-) comma chatter  detail	JPVPQPPP
Rfood-) comma chatter  food2	LPPPTPPP
Rfood-) comma chatter  unknown1	UPNPNPPP
Rfood-) comma detail  chatter	KPYPMPPP
Rfood-) comma detail  food()	OSTPKPPP
Rfood-) comma detail and detail	RPMPQPPP
Rfood-) comma detail colon detail	PPLPUPPP
Rfood-) comma detail comma #unit	PPRPNPPP
Rfood-) comma detail comma chatter	PPXPHPPP
Rfood-) comma detail comma detail	NOMPVPPP
Rfood-) comma detail comma unknown1	PNUPMPPP
Rfood-) comma detail with aunit	UPOPMPPP
Rfood-) comma detail with food()	NOOPUPPP
Rfood-) comma detail(-  food-)	PRQPOPPP
Rfood-) comma detail(-  food--	PUNPNPPP
Rfood-) comma food()  #exact	O]HPLPPP
Rfood-) comma food()  chatter	TIXPLPPP
Rfood-) comma food()  detail	OHXPQPPP
Rfood-) comma food()  detail(-	PKVPPPPP
Rfood-) comma food()  energy	PUMPNPPP
Rfood-) comma food()  food()	RJQPRPPP
Rfood-) comma food()  food2	ONVPMPPP
Rfood-) comma food()  unknown2	PLUPPPPP
Rfood-) comma food() and food(-	PWMPLPPP
Rfood-) comma food() comma a	OWKPOPPP
Rfood-) comma food() comma detail	PKSPSPPP
Rfood-) comma food() comma detail(-	PVLPNPPP
Rfood-) comma food() comma food(-	PXLPMPPP
Rfood-) comma food() comma measure	PUKPPPPP
Rfood-) comma food() comma unknown3	PWKPOPPP
Rfood-) comma food() with a	PMUPNPPP
Rfood-) comma food() with food()	UJPPQPPP
Rfood-) comma food() with food3	PMWPLPPP
Rfood-) comma food(-  food--	PXKPMPPP
Rfood-) comma food2  chatter	OPVPLPPP
Rfood-) comma food2  food2	OPVPLPPP
Rfood-) comma measure  chatter	PPRPKOTP
Rfood-) comma measure  food()	WONPNPOP
Rfood-) comma measure comma detail	NPOPVOOP
Rfood-) comma unknown1  chatter	RPRPMPPP
Rfood-) comma unknown1  food()	NOOPUPPP
Rfood-) comma unknown1  food2	JPPPWPPP
Rfood-) comma unknown2  detail	LPTPPPPP
Rfood-) comma unknown3  measure	RPNPPPPP
Rfood-) comma unknown3 ^ ^	MVNPOPPP
Rfood-) comma unknown3 comma food(-	NUNPOPPP
Rfood-) line #02  unknown3	MPPPPSPP
Rfood-) line #02 colon #exact	TPPPPLOP
Rfood-) line food() line food(-	PWKPOPPP
Rfood-) stop a  chatter	SPPPPJSP
Rfood-) stop detail(-  food--	PVMPNPPP
Rfood-) stop food() ^ ^	PUNPNPPP
Rfood-) stop food() stop food()	PTMPOPPP
Rfood-) stop food() stop food(-	OUNPOPPP
Rfood-) stop unknown2 ^ ^	LOVPOPPP
Rfood-) stop unknown3 ^ ^	MTPPPPPP
Rfood-) with #unit  food()	PPOPPSNP
Rfood-) with a  unknown2	SPPPONPP
Rfood-) with aunit  food()	KPPPPWPP
Rfood-) with aunit  unknown1	TPPPPLPP
Rfood-) with chatter with food()	NPNPTPPP
Rfood-) with chatter(-  food-)	RTNONOPO
Rfood-) with detail  food()	NPWONOPO
Rfood-) with detail  food(-	TRMPNPPP
Rfood-) with detail  unknown2	VPMPMPPP
Rfood-) with detail ^ ^	PXMPLPPP
Rfood-) with detail(-  food-)	OMVOPOPP
Rfood-) with food()  #exact	PMUPNPPP
Rfood-) with food()  chatter(-	PULPPPPP
Rfood-) with food()  food()	NOTPPPPP
Rfood-) with food()  food2	PUJPQPPP
Rfood-) with food()  food3	PMTPOPPP
Rfood-) with food() and #unit	PIWPPPPP
Rfood-) with food() and aunit	PXIPOPPP
Rfood-) with food() and detail	PLUPOPPP
Rfood-) with food() and food()	POTPNPPP
Rfood-) with food() comma #w0	PUMPNPPP
Rfood-) with food() comma chatter	NTUPKOPP
Rfood-) with food() comma detail	PLOPVPPP
Rfood-) with food() comma food()	PJZPMPPP
Rfood-) with food() with a	PVNPLPPP
Rfood-) with food() with food(-	PWLPNPPP
Rfood-) with food1  food()	RLSPOPPP
Rfood-) with food3 and food()	NKXPPPPP
Rfood-) with food3 comma food(-	NNUPOPPP
Rfood-) with unknown2 ^ ^	VOOPMPPP
Rfood-) with unknown3 comma chatter	VOMPOPPP
Rfood--  food-)  #exact	PNLPWPPP
Rfood--  food-)  food()	PQTPLPPP
Rfood-- with detail--  food-)	PQUPLOPP
Rfood-- with food-)  #exact	PJOPXPPP
Rfood-- with food-)  detail	PSSPJPPP
Rfood-- with food-)  food()	OOLPWPPP
Rfood-- with food-) and a	PWNPKPPP
Rfood-- with food-) and food()	PXOPIPPP
Rfood-- with food-) comma detail(-	POKPWPPP
Rfood-- with food-) comma food(-	PONPUPPP
Rfood1  detail  food()	TLLPTPPP
Rfood1  detail  food(-	NOOPTPPP
Rfood1  detail(-  food-)	SMLPTPPP
Rfood1  food() ^ ^	PQLOTPPP
Rfood1  unknown2  food()	MPPPSPPP
Rfood2  #unit  food()	PPPPPKUP
Rfood2  #w1  energy	OPPPUNOP
Rfood2  chatter  chatter	TPOPMPPP
Rfood2  chatter  food()	KPPPVPPP
Rfood2  chatter ^ ^	HONPZPPP
Rfood2  chatter with food()	WPOPKPPP
Rfood2  detail  #exact	OOVPLPPP
Rfood2  detail  food()	QMNPUPPP
Rfood2  detail ^ ^	QPIRUPPP
Rfood2  detail(-  food-)	NTRPMPPP
Rfood2  food()  #unit	PLNPVPPP
Rfood2  food()  detail	PSSPJPPP
Rfood2  food()  detail(-	PUOPLPPP
Rfood2  food()  unknown1	TKLPTPPP
Rfood2  food() ^ ^	RHQOVPPP
Rfood2  food() and food()	PPUPLPPP
Rfood2  food(-  food--	PNOPSPPP
Rfood2  food2  chatter	NPNPTPPP
Rfood2  food3  food()	KRQPRPPP
Rfood2  measure  chatter	NPPPTOOP
Rfood2  measure  food(-	PTPPQLPP
Rfood2  measure ^ ^	UPOPNPNP
Rfood2  unknown2 ^ ^	KPOPWPPP
Rfood2  unknown3 ^ ^	JTOPTPPP
Rfood2 and food() ^ ^	QGQPVPPP
Rfood2 and food2 ^ ^	ONUPNPPP
Rfood2 comma #02  food()	SPPPPJSP
Rfood2 comma #unit ^ ^	PPPPPPVJ
Rfood2 comma food() comma detail	PJOPWPPP
Rfood2 comma food1  chatter	LPPPUPPP
Rfood2 with chatter  food()	LPUPOPPP
Rfood2 with food()  chatter	OVLPOPPP
Rfood2 with food() ^ ^	NIUPSPPP
Rfood2 with food(-  food--	PRNPPPPP
Rfood2 with food2 ^ ^	NPNPTPPP
Rfood3  #01 ^ ^	RPPPSOLP
Rfood3  #w2  food()	POPPVMOP
Rfood3  a  food3	PPPPTLPP
Rfood3  chatter  chatter	UPPPKPPP
Rfood3  chatter with food(-	TPPPLPPP
Rfood3  chatter(-  food-)	ONPPTPPP
Rfood3  detail(-  food-)	OMRPRPPP
Rfood3  food()  chatter	RKRPQPPP
Rfood3  food()  detail(-	PMMPVPPP
Rfood3  food() and food()	ORQPMPPP
Rfood3  food() stop a	VJPPPPPP
Rfood3  food() with food()	TLLPTPPP
Rfood3  food2 ^ ^	NNNPWPPP
Rfood3  food3  chatter	KOOPXPPP
Rfood3  food3  food2	PPUPLPPP
Rfood3  food3 ^ ^	SMJOXPOP
Rfood3 and food()  food()	PLPPUPPP
Rfood3 colon food3  food()	PPMPTPPP
Rfood3 comma #w0  chatter	OPPPPNUN
Rfood3 comma detail ^ ^	OPIOYPPP
Rmeasure  #02  detail(-	PPPPOLUP
Rmeasure  #02  food(-	PPPPNTNP
Rmeasure  #03  food(-	PPPPUNNP
Rmeasure  chatter  food()	MQPPSPPP
Rmeasure  chatter with food()	TSOPJPPP
Rmeasure  detail  detail	NOVNPPPP
Rmeasure  figure  chatter	NPPPRPPP
Rmeasure  food()  food()	NSVPIPPP
Rmeasure  food() ^ ^	SKPPRPPP
Rmeasure  food() and food()	MNUPPPPP
Rmeasure  food() comma food()	NOUPOPPP
Rmeasure  food() with food()	LTOPPPPP
Rmeasure  food(-  food--	PNKPXPPP
Rmeasure  measure  detail(-	POPPOVNP
Rmeasure  measure ^ ^	MOOPNOPW
Rmeasure  measure()  food()	PMPPOUOO
Rmeasure  measure() ^ ^	NOOPNORV
Rmeasure comma detail ^ ^	PPLPUPPP
Rmeasure()  food()  food()	QQRPLPPP
Rmeasure()  food(-  food-)	PNVPLPPP
Rmeasure(- with food--  food-)	PLPPTPPP
Rmeasure(- with food--  food--	PUPPLPPP
Rmilk()  food() ^ ^	PJPPVPPP
Rmilk()  food(-  food-)	PMPPSPPP
Rseller  #02  food(-	LPPPPTPP
Rseller  #unit  chatter	PPPPVPKP
Rseller  chatter  chatter	KOPPVPPP
Rseller  chatter  food()	MPPPSPPP
Rseller  chatter(-  food-)	OMOPVPPP
Rseller  detail  food()	PKKPZPPP
Rseller  detail  food(-	OONPUPPP
Rseller  detail(-  food-)	PINPYPPP
Rseller  food()  food()	MMQPUPPP
Rseller  food() ^ ^	PMVPNPPP
Rseller  food(-  food-)	PGQPYPPP
Rseller  food(-  food--	PMMPWPPP
Rseller  food(- and food--	PNOPSPPP
Rseller  measure  food()	MNOPXPNP
Rseller  measure  food(-	POPPUNNP
Rseller  measure  unknown3	MPOPTSMP
Rseller  measure(-  food-)	OMOPWPPP
Rseller  unknown1  food()	LPPPTPPP
Rseller()  unknown1  #02	MPPPSPPP
Runknown1  #01  food(-	OPPPUNNP
Runknown1  #02  food()	MPPPUNPP
Runknown1  #w2 ^ ^	TPPPPPLP
Runknown1  a  food()	VPPPPJPP
Runknown1  chatter  detail	LPORSPPP
Runknown1  chatter  unknown1	KPPRSPPP
Runknown1  chatter ^ ^	MOOXNPPP
Runknown1  detail  food()	OMOSSPPP
Runknown1  detail(-  food-)	PLI\\OPPP
Runknown1  food()  chatter	XNPKPPPP
Runknown1  food()  unknown1	QPLRRPPP
Runknown1  food() ^ ^	PLKZPPPP
Runknown1  food() and food()	RLORQPPP
Runknown1  food() comma chatter	YMMNPPPP
Runknown1  food() comma food()	NPMUPPPP
Runknown1  food() with chatter	UOPMPPPP
Runknown1  food(-  food-)	SIK[NPPP
Runknown1  food2 ^ ^	KOOXOPPP
Runknown1  food3 ^ ^	JOOYOPPP
Runknown1  unknown3  food3	MPOSPPPP
Runknown1  unknown3 ^ ^	IPPXPPPP
Runknown1 with food() ^ ^	XLNOOPPP
Runknown2  a  food()	XPPPPHPP
Runknown2  chatter ^ ^	JPOTSPPP
Runknown2  detail  detail(-	UKPPPPPP
Runknown2  detail  food()	KWNPPPPP
Runknown2  detail  food(-	SMPPPPPP
Runknown2  detail ^ ^	OPJNYPPP
Runknown2  detail(-  food-)	NSMPSPPP
Runknown2  energy  chatter	RPPPPPPN
Runknown2  energy ^ ^	UPPPPPIR
Runknown2  food()  chatter	SIOTPPPP
Runknown2  food()  food()	JVPPQPPP
Runknown2  food()  food(-	LPRORPPP
Runknown2  food() ^ ^	OOGXSPPP
Runknown2  food() and chatter	WIPPPPPP
Runknown2  food() and food()	PPKPVPPP
Runknown2  measure  food()	OPPPPSPP
Runknown2  measure  food(-	MOPPNVPP
Runknown2 and food() ^ ^	ULPPPPPP
Runknown2 with detail  food()	NMUPPPPP
Runknown2 with food()  food()	OJWPPPPP
Runknown2 with food() and food()	OHZPPPPP
Runknown2 with food(-  food-)	PJXPPPPP
Runknown3  #04 ^ ^	SPOPPPOP
Runknown3  #05  unknown3	KPPPMVPS
Runknown3  #exact  food(-	OPPPOLUP
Runknown3  #w0 ^ ^	XPPPPPJN
Runknown3  a  food(-	JPPPPVPP
Runknown3  detail  food()	NMRPTPPP
Runknown3  detail with food()	UOPPLPPP
Runknown3  detail(-  food-)	NMVPQPPP
Runknown3  food()  chatter	WMNPOPPP
Runknown3  food()  food(-	NUOPNPPP
Runknown3  food()  unknown1	TQJOSPPP
Runknown3  food() ^ ^	KONRWPPP
Runknown3  food() colon food()	LUPPPPPP
Runknown3  food() comma chatter	LRWPLPPP
Runknown3  food() with food()	KNUORPPP
Runknown3  food2 and food()	PPVPJPPP
Runknown3  measure  chatter	XPPPNOLP
Runknown3  measure  food()	LPPPUQOP
Runknown3  unknown2  food()	LPOPTPPP
Runknown3  unknown3 ^ ^	QOMOTPPP
Runknown3 and a  food()	LPPPPTPP
Runknown3 with a  food()	LPPPOUPP
Runknown3 with food() and food()	PIWPPPPP
Runknown3 with food() comma a	SMOPPPPP
S#01  chatter  #03	OPPPVNMP
S#01  detail  food()	PKNPWPPP
S#01  food()  #02	PPPPOTMP
S#01  food()  #02size	PPPPPTLP
S#01  food()  food()	OTPPMPPP
S#01  food()  food(-	OXMPKPPP
S#01  food()  measure	OPPPWNMP
S#01  food() comma detail	SNRPMPPP
S#01  food(- with food-)	PSRPKPPP
S#01 comma #exact  food()	PUKPPPPP
S#01 stop food()  #02	SPPPPPMP
S#01size  food() comma detail	PPTPLPPP
S#02  chatter  #01	TPPPPLPP
S#02  chatter  chatter	JPPPVPPP
S#02  chatter()  food(-	PMOPTPPP
S#02  detail  food()	PGUPTPPP
S#02  food()  #02	QPPPOTLP
S#02  food()  #unit	PPPPPTLP
S#02  food()  chatter	XPOPHPPP
S#02  food()  detail	TPSPIPPP
S#02  food()  detail(-	RPTPJPPP
S#02  food()  energy	PPPPOOTN
S#02  food()  food()	ORSPLPPP
S#02  food()  food(-	PYQPGPPP
S#02  food()  unknown1	WOPPJPPP
S#02  food() comma detail	UPOPMPPP
S#02  food() comma food()	ORSPMPPP
S#02  food() with unknown3	OUMPPPPP
S#02  food(- with food-)	PMNPVPPP
S#02  food2  food(-	PLOPVPPP
S#02  food2 with food2	OPOPSPPP
S#02  food2 with unknown2	MPPPTPPP
S#02  food3  food()	MQOPSPPP
S#02  food3  food(-	PKPPUPPP
S#02  seller  detail	NONPUPPP
S#02  unknown2  food()	PLPPTPPP
S#02  unknown3  food()	PMOPTPPP
S#02 stop food() line #02	TPPPPMPP
S#02size  food() comma chatter	LPUPOPPP
S#03  food()  detail(-	PTOPMPPP
S#03  food()  measure	POOPPVLP
S#03  food() comma detail	NPTPNPPP
S#03 comma a  unknown3	KVPPPPPP
S#04  chatter  chatter	LPPPTPPP
S#04  food3  #unit	TPPPPMPP
S#05  food()  #05	MPPPMPWP
S#05  unknown3  #05	OPPPLVOP
S#exact  chatter  chatter	LPPPUPPP
S#exact  chatter  detail	JSTPQPPP
S#exact  detail  #exact	WPPPPLNP
S#exact  detail  chatter	UROPKPPP
S#exact  detail  detail	ITPOTPPP
S#exact  detail  detail(-	OONPUPPP
S#exact  detail  food()	N^LPIPPP
S#exact  detail  food(-	OMOPUPPP
S#exact  detail  food3	OOOPTPPP
S#exact  detail comma detail	VMOPNPPP
S#exact  detail comma food()	QWHPPPPP
S#exact  detail(-  food-)	OYOPIPPP
S#exact  food()  #01size	PPPPPTLP
S#exact  food()  chatter	[ONPJPPP
S#exact  food()  detail	WMROKPPP
S#exact  food()  detail(-	PTSPIPPP
S#exact  food()  food()	PWUPEPPP
S#exact  food()  food(-	OXOPJPPP
S#exact  food()  food1	UPPPLPPP
S#exact  food()  measure	OSRPPLPP
S#exact  food()  unknown1	YPPPHPPP
S#exact  food()  unknown2	YOMPLPPP
S#exact  food()  unknown3	SNPPOPPP
S#exact  food() and food(-	PHPPXPPP
S#exact  food() comma detail	OQ^PBPPP
S#exact  food() comma food()	PTRPLOPP
S#exact  food() comma food2	OPUPKPPP
S#exact  food() comma measure	NOSPMTOP
S#exact  food() comma unknown3	KTRPPPPP
S#exact  food() with chatter	LPUPOPPP
S#exact  food() with detail	MKVPTPPP
S#exact  food() with detail(-	PNVPMPPP
S#exact  food() with food()	OMTPPPPP
S#exact  food() with food(-	PHVPRPPP
S#exact  food(- and food-)	PLOPWPPP
S#exact  food(- with detail--	PMNPVPPP
S#exact  food(- with food-)	OMVPOPPP
S#exact  food(- with food--	PLNPXOPP
S#exact  food1  detail	SLLPTPPP
S#exact  food2  chatter	LOOPVPPP
S#exact  food3  food()	OQWRGPPP
S#exact  measure  chatter	JVPPPPPP
S#exact  measure  measure	RVPPPJNP
S#exact  seller  unknown1	LPPPTPPP
S#exact  unknown1  chatter	KOOWOPPP
S#exact  unknown1  food()	MMNZOPPP
S#exact  unknown2  food()	KSOUOPPP
S#exact  unknown3  food()	LUOOQPPP
S#exact  unknown3 comma food()	PTOPMPPP
S#exact comma #01  food()	PVJPPPPP
S#exact comma #unit  food()	PSMPPPPP
S#exact comma food()  food()	PMPPSPPP
S#exact line food()  food()	PKPPUPPP
S#unit  chatter  food()	QKOPUPPP
S#unit  chatter  unknown3	JTPPSPPP
S#unit  detail  detail	POIPXPPP
S#unit  detail  food()	NPRPRPPP
S#unit  detail  food(-	POOPSPPP
S#unit  food()  #02	NPPPSTKP
S#unit  food()  #exact	PPPPRKTO
S#unit  food()  chatter	VOOPLPPP
S#unit  food()  detail	OOVPMPPP
S#unit  food()  detail(-	PVMPMPPP
S#unit  food()  food()	PWOPKPPP
S#unit  food()  food(-	PXQPHPPP
S#unit  food()  food1	WPOPKPPP
S#unit  food()  food2	NOOPUPPP
S#unit  food()  measure	UPPPROKP
S#unit  food()  unknown3	TOOPNPPP
S#unit  food() and food()	PWMPMPPP
S#unit  food() comma chatter	KPVPOPPP
S#unit  food() comma detail	NPZPHPPP
S#unit  food() comma food()	TORPLPPP
S#unit  food() comma food(-	PLTPPPPP
S#unit  food() line food()	PLTPPPPP
S#unit  food() with detail(-	PZHPOPPP
S#unit  seller  food3	ONOPTPPP
S#unit  unknown1  food()	LOOWOPPP
S#unit  unknown3  food()	LQNPVPPP
S#unit comma #exact  food()	PUKPPPPP
S#w0  chatter  food()	KOTOSPPP
S#w0  detail  a	ZPPPPFOP
S#w0  food()  #w0	[PNPOHPP
S#w0  food()  food()	PURPJPPP
S#w0  food() comma measure	NPNPPUPP
S#w0  food() with food3	UNNPPPPP
S#w1  food() comma a	VPPPPJPP
S#w2  chatter  food()	VNMOQPPP
S#w2  food()  measure	NPPPPNUP
S#w2  food() with food()	OUOPNPPP
S#w3  chatter  #w3	UPPPPLOP
S^  #0/00  unknown3	VJPPPPPP
S^  #02  chatter	HXPPPPPP
S^  #02  detail	JVPPPPPP
S^  #02  food()	UMOPPPPP
S^  #02  unknown2	KUPPPPPP
S^  #03  chatter	JVPPPPPP
S^  #03  unknown3	MSPPPPPP
S^  #04  chatter	TMPPPPPP
S^  #exact  #02	MNPPPUPP
S^  #exact  #w2	PUPPPLPP
S^  #exact  chatter	HXPPPPPP
S^  #exact  detail	D^OPPPPP
S^  #exact  detail()	KVPPPPPP
S^  #exact  food()	I]KPPPPP
S^  #exact  food1	KUPPPPPP
S^  #exact  food2	HZOPPPPP
S^  #exact  unknown2	KUPPPPPP
S^  #exact  unknown3	IXPPPPPP
S^  #unit  detail	IWOPQPPP
S^  #unit  food()	LTMPUOPP
S^  #unit  food2	IWPPPPPP
S^  #unit  unknown3	JWPPPPPP
S^  #w0  unknown3	LUPPPPPP
S^  #w1  detail	KUPPPPPP
S^  #w2  detail	OPOPQPPP
S^  a  food()	SMOPQPPP
S^  a  food3	TLPPPPPP
S^  a  measure()	OUPPPLPP
S^  a  unknown3	SMPPPPPP
S^  aunit  #02	PTPPPLPP
S^  aunit  food2	LUPPPPPP
S^  aunit  unknown2	IWPPPPPP
S^  chatter  #03	PPPPPPPP
S^  chatter  #04	LPPPTSNP
S^  chatter  #exact	YPPPPHPP
S^  chatter  #w0	NPPPPWOM
S^  chatter  #w1	UPPPPLOP
S^  chatter  #w2	OOPPPSPP
S^  chatter  a	OPPPPRPP
S^  chatter  aunit	JQPPPVOP
S^  chatter  chatter	MOPPTPPP
S^  chatter  chatter(-	XHPPPPPP
S^  chatter  detail()	ULPPPPPP
S^  chatter  detail(-	RKOPTPPP
S^  chatter  energy	JOPPPQNY
S^  chatter  food()	OPNPTOPP
S^  chatter  food2	QMPPSPPP
S^  chatter  food3	NMPPVPPP
S^  chatter  measure	QOPPUOMP
S^  chatter  measure()	TOPPPMPP
S^  chatter colon food()	LYMPOPPP
S^  chatter with food()	UNNPPPPP
S^  chatter()  food()	MOMPXPPP
S^  chatter(-  food-)	LROPTPPP
S^  detail  a	WPPPPIPP
S^  detail  aunit	UPPPPKPP
S^  detail  chatter	JOPPWPPP
S^  detail  detail	PLOPUPPP
S^  detail  detail(-	OLPPUPPP
S^  detail  food()	LOOPUPPP
S^  detail  food(-	LNPPVPPP
S^  detail  food3	KQOPTPPP
S^  detail  measure	PPPPVNLP
S^  figure  chatter	NNPPTPPP
S^  figure  figure	GYPPPPPP
S^  food()  #0/00	QPOPNKWP
S^  food()  #01	QPPPOF[P
S^  food()  #01size	PPPPNLWP
S^  food()  #02	OPPPQGZP
S^  food()  #03	SPPPLMTP
S^  food()  #04	PPPPLOVP
S^  food()  #exact	TOPPOIVN
S^  food()  #unit	ROQPNKUO
S^  food()  #w0	OPZPOHPQ
S^  food()  #w1	KPPPNSTP
S^  food()  #w2	LNQPMPXP
S^  food()  aunit	OPPPNNVP
S^  food()  chatter	UPSPIPPP
S^  food()  detail	SOUPJPOP
S^  food()  energy	OPPPLL\`J
S^  food()  food()	RQRPKPPP
S^  food()  food(-	PGSPWPPP
S^  food()  food2	TSLPNPPP
S^  food()  food3	PLPPVPOP
S^  food()  measure	PPQPMLXO
S^  food()  measure()	SNOPUNMO
S^  food()  unknown2	TPRPLPPP
S^  food()  unknown3	QNTSKPPP
S^  food() and aunit	LPPPOVOP
S^  food() and chatter	TPPPMPPP
S^  food() and food()	PTNPOPPP
S^  food() and food2	OLOPWPPP
S^  food() and measure	UPPPOMPP
S^  food() and unknown2	WOPPJPPP
S^  food() colon #01	MPOPMRTP
S^  food() colon #02	MPOPOPUP
S^  food() colon detail	VOOPLPPP
S^  food() colon food()	OLZPLPPP
S^  food() colon food3	OMVPNPPP
S^  food() comma #unit	PPPPOLUP
S^  food() comma chatter	TPQPMPPP
S^  food() comma detail	NO\`PCPPP
S^  food() comma detail()	POWPKPPP
S^  food() comma detail(-	RNUPKPPP
S^  food() comma food()	QTRPIPPP
S^  food() comma food(-	QTQPJPPP
S^  food() comma food2	LPZPJPPP
S^  food() comma food3	UQMPNPPP
S^  food() comma unknown3	SSMPNPPP
S^  food() with chatter	UOPPLPPP
S^  food() with food()	TRMPNPPP
S^  food() with food(-	OSRPMPPP
S^  food() with unknown3	IXQPOPPP
S^  food(-  food--	QNUPMPOP
S^  food(-  unknown--	UPNPOPOP
S^  food(- with food--	PRRPMPPP
S^  food1  food()	TKOPRPPP
S^  food1  unknown2	MPPPSPPP
S^  food2  food()	TNSPKPPP
S^  food2  food(-	SKOPSPPP
S^  food2  food3	PLMPXPPP
S^  food2  unknown1	LPPPTPPP
S^  food2 comma detail	PPTPMPPP
S^  food3  #02	PPPPVKOP
S^  food3  a	PPPPTLPP
S^  food3  detail(-	PJTPSPPP
S^  food3  food()	THOPTPPP
S^  food3  food(-	PIKP]PPP
S^  food3  food3	OMUPOPPP
S^  food3 comma detail	PPUPKPPP
S^  food3 stop food()	ULPPPPPP
S^  measure  #03	PPPPUNNP
S^  measure  chatter	KPPPUPPP
S^  measure  food()	UKOPRPPP
S^  measure  measure	SLPPOVMP
S^  measure  measure()	PMPPPUPP
S^  measure()  food()	OPVPKPPP
S^  seller  #03	LPPPMQVP
S^  seller  chatter	JOPPWPPP
S^  seller  chatter(-	OMOPVPPP
S^  seller  detail	OLNPWPPP
S^  seller  detail(-	PJOPXPPP
S^  seller  food()	MJQPYPPP
S^  seller  food(-	PGRPXPPP
S^  seller  food1	LOPPUPPP
S^  seller  food2	MONPVPPP
S^  seller  food3	NKQPVPPP
S^  seller  measure	JNOP]QLP
S^  seller  measure(-	PLOPUPPP
S^  seller  unknown1	JPOPWPPP
S^  seller  unknown2	KPPPUPPP
S^  seller  unknown3	LNOPWPPP
S^  seller()  unknown1	MPPPSPPP
S^  unknown1  #exact	UPPPPKPP
S^  unknown1  a	UPPPPKPP
S^  unknown1  aunit	SPPPPMPP
S^  unknown1  food()	XMPLPPPP
S^  unknown1  food2	SOOLSPPP
S^  unknown2  #02	XPPPPHPP
S^  unknown2  detail	UKPPPPPP
S^  unknown2  energy	UPPPPOPM
S^  unknown2  food()	YFOPRPPP
S^  unknown2  food(-	VIPPQPPP
S^  unknown3  chatter	MPPPSPPP
S^  unknown3  detail	UILPVPPP
S^  unknown3  detail(-	NLOPVPPP
S^  unknown3  food()	QKVPNPPP
S^  unknown3  food(-	RJQPSPPP
S^  unknown3  food3	NNOPUPPP
S^  unknown3  unknown2	JPOPVPPP
S^  unknown3  unknown3	MNOPWPPP
S^  unknown3 comma detail(-	PWLPNPPP
S^  unknown3 comma food(-	PVLPNPPP
S^  unknown3 with food()	RNTPMPPP
S^ ^ ^  #exact	PNPPPUNP
S^ ^ ^  aunit	ONPPPTPP
S^ ^ ^  detail(-	RROPONPP
S^ ^ ^  food()	RUNONNPO
S^ ^ ^  food3	OUOPONPP
S^ ^ ^  seller	QTPPOMPO
S^ ^ ^ with a	UPPPPLPP
S^ ^ ^ with detail	UNNPOPPP
S^ with food()  chatter	IPQPVPPP
Sa  chatter  measure	HOPPOTVP
Sa  chatter  measure()	JPPPOVRP
Sa  chatter with a	TPPPPLPP
Sa  detail  #w2	OVPPPKPP
Sa  detail  measure	MPPPNVPP
Sa  food()  figure	TPPPMPPP
Sa  food()  food()	NNMPXPPP
Sa  food()  food(-	POVPLPPP
Sa  food()  measure	OPQPTONP
Sa  food() and food()	OUNPOPPP
Sa  food() comma #w1	VPPPOKPP
Sa  food() comma chatter	XPNPKPPP
Sa  food() comma food()	QQSPLPPP
Sa  food() comma food1	UOOPMPPP
Sa  food() comma measure	SPNPMOTO
Sa  food() with a	MPPPOTPP
Sa  food() with detail(-	PKWPOPPP
Sa  food() with food()	SQSPJPPP
Sa  food() with food2	URMPMPPP
Sa  food2  measure	LPPPTSNP
Sa  food3  food()	NPMPUPPP
Sa  milk()  food(-	PMPPSPPP
Sa  unknown1  measure	STPPPKOP
Sa  unknown2  measure	LPPPOSRP
Sasize  food() comma detail	WPKPNPPP
Saunit  detail  detail	MSPPPPPP
Saunit  food()  detail	SOOPOPPP
Saunit  food()  food()	OILP\\PPP
Saunit  food()  unknown1	XPPPJPPP
Saunit  food()  unknown2	XPOPIPPP
Saunit  food() and chatter	TNPPOPPP
Saunit  food() and food(-	PUOPLPPP
Saunit  food() comma food()	OOTPNPPP
Saunit  food() with food()	SUNPKPPP
Saunit  food(-  food-)	NNMPYPOP
Saunit  food(- with food-)	SPUPHPPP
Saunit  unknown2  food(-	NUNOPPPP
Schatter  #01  food()	PMUPOPPP
Schatter  #02  detail	SIUPPPPP
Schatter  #02  food()	JMYPPPPP
Schatter  #02  food3	QJVPPPPP
Schatter  #02 colon #01	PPPPSMPP
Schatter  #exact  chatter	TLPPPPPP
Schatter  #exact  detail	SPOPOPPP
Schatter  #exact  measure()	PLPPPVPP
Schatter  #exact  unknown3	UKPPPPPP
Schatter  #unit  a	UPPPPKPP
Schatter  #unit  detail	VMOPPPPP
Schatter  #unit  food2	ROPPPPPP
Schatter  #unit  unknown2	VJPPPPPP
Schatter  #unit  unknown3	UKPPPPPP
Schatter  #w0  food()	XKOPNPPP
Schatter  #w0 with food()	OUMPPPPP
Schatter  a  chatter(-	VJPPPPPP
Schatter  a  food()	[HNPPPPP
Schatter  a  food(-	RJTPPPPP
Schatter  a  food2	VJPPPPPP
Schatter  a  seller	LUPPPPPP
Schatter  a  unknown2	TIOPUPPP
Schatter  asize  detail	SMPPPPPP
Schatter  asize  food(-	MSPPPPPP
Schatter  aunit  detail	TMOPPPPP
Schatter  aunit  food()	XIOPOPPP
Schatter  aunit  food(-	MSPPPPPP
Schatter  aunit  food1	ULPPPPPP
Schatter  aunit  food2	XIPPOPPP
Schatter  aunit  unknown3	YGPPPPPP
Schatter  aunit and #w2	SOPPPKSP
Schatter  chatter  #02	OOPPRSMP
Schatter  chatter  #exact	KPPPPXOP
Schatter  chatter  #w1	IPPPRPVP
Schatter  chatter  #w2	QMOORPSO
Schatter  chatter  #w3	UNOOOSNO
Schatter  chatter  asize	KOPPPTRP
Schatter  chatter  aunit	UOOOPLQQ
Schatter  chatter  chatter	UQPOOOOO
Schatter  chatter  detail	VNQOMPPP
Schatter  chatter  detail()	RPOPOPPP
Schatter  chatter  detail(-	LTRPPOPP
Schatter  chatter  figure	LPPPUPPP
Schatter  chatter  food(-	POTPOOPP
Schatter  chatter  measure	YROPPLKO
Schatter  chatter  measure()	UOPPRLPP
Schatter  chatter  unknown2	UONPOPPP
Schatter  chatter and food()	KRSPPPPP
Schatter  chatter comma #01	LPPPPNVP
Schatter  chatter comma measure	LPPPPPUP
Schatter  chatter with detail(-	SRLPPPPP
Schatter  chatter with food2	VOLPPPPP
Schatter  chatter with unknown3	VOLPPPPP
Schatter  detail  aunit	MPPPPPSP
Schatter  detail  chatter	XPOPIPPP
Schatter  detail  food3	LSOPRPPP
Schatter  detail(-  food-)	VLOPPPPP
Schatter  energy  #exact	TPPPPMPP
Schatter  figure  chatter	UOOONPPP
Schatter  food()  #01	PPPPOUKP
Schatter  food()  a	UPPPPKPP
Schatter  food()  chatter	SPOPNPPP
Schatter  food()  detail	WPLONPPP
Schatter  food()  food1	TPQPKPPP
Schatter  food()  measure	QPRPUPIO
Schatter  food()  unknown1	TPOPNPPP
Schatter  food()  unknown3	NSUPIPPP
Schatter  food() and detail(-	PWOPJPPP
Schatter  food() and food()	WTPPFOPP
Schatter  food() comma #02	PPPPPNSP
Schatter  food() comma chatter	WOMPMPPP
Schatter  food() with detail(-	PTPPNOPP
Schatter  food(-  food-)	WKMPSOOP
Schatter  food(- and food-)	VROOKOOO
Schatter  food1  a	IPPPPWPP
Schatter  food1  food()	XKMORPPP
Schatter  food2 comma #02	TPPPPJSP
Schatter  food2 with food()	PTKPQPPP
Schatter  measure  chatter	VPPPKPPP
Schatter  measure  detail	LTRPMPPP
Schatter  measure  food()	RNVOLPPP
Schatter  seller  #w0	MPPPPMVQ
Schatter  unknown1  chatter	WPOLNPPP
Schatter  unknown1  food()	ZOOHPPPP
Schatter  unknown1  food(-	WMPMPPPP
Schatter  unknown1  food2	WPPJOPPP
Schatter  unknown1  food3	VPOKPPPP
Schatter  unknown2  food()	XJKPTPPP
Schatter  unknown2 and a	KPPPPUPP
Schatter  unknown2 and food()	UNOPPPPP
Schatter  unknown2 stop food()	KUPPPPPP
Schatter  unknown2 with food()	SRKPPPPP
Schatter  unknown3  a	UPPPPKPP
Schatter  unknown3  food()	SPNNQPPP
Schatter  unknown3  measure	SPOPPOOP
Schatter  unknown3  unknown3	VOOOLPPP
Schatter  unknown3 comma aunit	NPPPPMUP
Schatter and chatter  measure	JSPPPSPP
Schatter and detail  a	JPPPPUQP
Schatter colon food() comma food()	TRKPPPPP
Schatter comma #exact  food()	UIRPPPPP
Schatter comma chatter  #03	OPPPPQPP
Schatter comma chatter  #w1	UPPPPPKP
Schatter comma chatter  a	IPPPPWPP
Schatter comma chatter  food()	MQSOPPPP
Schatter comma food()  chatter	VPPPKPPP
Schatter stop chatter  #w1	TPPPPLPP
Schatter with #unit  food(-	PSNPPPPP
Schatter with #w1  food2	TNPPOPPP
Schatter with a  food()	RLRPPPPP
Schatter with aunit  food(-	OSOPPPPP
Schatter with chatter  food()	NVMOPPPP
Schatter with detail  #05	LOPPPPPU
Schatter with detail  food()	RNIPXPPP
Schatter with food()  food2	NPNPUPPP
Schatter with food() and detail	VOKPOPPP
Schatter with food() and food()	RNWPKPPP
Schatter with food2  food()	PPMPTPPP
Schatter with measure  food()	TLPPPPPP
Schatter()  food()  #unit	PPPPPLTP
Schatter(-  food-)  food()	NMVPOPPP
Schatter(-  food-)  food(-	PPSPNPPP
Schatter(-  food-)  unknown1	UPOPMPPP
Schatter(-  food-) and food(-	PVPPKPPP
Schatter(-  food-) with detail(-	PMSPPPPP
Schatter(-  food-) with food()	NNWPNPPP
Schatter(-  food-) with food(-	POSPOPPP
Schatter(-  food--  food-)	ONOPTPPP
Schatter--  food-)  chatter	UPPPKPPP
Schatter--  food-)  detail(-	PNUPMPPP
Schatter--  food-)  food()	MSVPKPPP
Schatter--  food-)  food2	XPOPJPPP
Schatter--  food-) with detail(-	PIYPNPPP
Sdetail  #exact  food()	QWHPPPPP
Sdetail  a  food()	L_GPOPPP
Sdetail  a  food(-	OVMPOPPP
Sdetail  chatter  #02	LPPPPTPP
Sdetail  chatter  a	XPPPPHPP
Sdetail  chatter  detail	IOWPQPPP
Sdetail  chatter  food()	JOZNOPPP
Sdetail  chatter  food(-	MPSPPPPP
Sdetail  chatter  food2	ISSPQPPP
Sdetail  chatter  unknown2	JPVPPPPP
Sdetail  chatter  unknown3	JOSPTPPP
Sdetail  detail  food()	OMTPQPPP
Sdetail  detail  food(-	TIQPRPPP
Sdetail  food()  #03	NPPPPNTP
Sdetail  food()  chatter	QRRPLPPP
Sdetail  food()  detail(-	PMQPSPPP
Sdetail  food()  food(-	PVNPLPPP
Sdetail  food()  unknown3	VSOPIPPP
Sdetail  food() and food(-	PTPPLPPP
Sdetail  food() comma detail	MQJOYPPP
Sdetail  food() comma detail(-	PULPPPPP
Sdetail  food() comma food()	OJPPWPPP
Sdetail  food() comma food2	OOIPYPPP
Sdetail  food() comma food3	NQJPXPPP
Sdetail  food() comma measure	OOMPXNQN
Sdetail  food() comma unknown1	WPPPKPPP
Sdetail  food(-  food-)	PTPPLPPP
Sdetail  food(- with food-)	PNTPOPPP
Sdetail  food2 comma detail	PPMPTPPP
Sdetail  food2 comma food1	JORPUPPP
Sdetail  measure  food()	PNVPLPPP
Sdetail  unknown1  food()	ONOUOPPP
Sdetail  unknown3  food()	NPMPUPPP
Sdetail colon detail stop food()	PKPPUPPP
Sdetail comma chatter  detail	MONOWPPP
Sdetail comma detail  food()	NRPPQPPP
Sdetail comma detail comma chatter	NPOPSPPP
Sdetail comma detail with food()	PNLPWPPP
Sdetail comma unknown1  chatter	MPOTPPPP
Sdetail with #exact  measure	PKVPPPPP
Sdetail with #unit  food()	PSMPPPPP
Sdetail with detail  food()	SQMOOPPP
Sdetail with food() and detail(-	PLTPPPPP
Sdetail with food() and food()	OJUPSPPP
Sdetail with food() comma food()	PMOPVPPP
Sdetail with unknown2  food()	UMMORPPP
Sdetail()  chatter  a	JPPPPVPP
Sdetail()  food() comma detail	SPKPRPPP
Sdetail()  food() with food()	PITPSPPP
Sdetail()  food2  food()	PMKPXPPP
Sdetail(-  food-)  #03	SPPPMRNP
Sdetail(-  food-)  #w1	NPPPNOVP
Sdetail(-  food-)  chatter	XSNPIPOP
Sdetail(-  food-)  detail	TRTOHPPP
Sdetail(-  food-)  detail()	OLPPUPPP
Sdetail(-  food-)  figure	WOPPKPPP
Sdetail(-  food-)  food()	PWOOLPPP
Sdetail(-  food-)  food3	VOUPGPPP
Sdetail(-  food-)  unknown1	ROUPJPPP
Sdetail(-  food-)  unknown3	RRRPKPPP
Sdetail(-  food-) and chatter	VONPNPPP
Sdetail(-  food-) and chatter(-	PKPPUPPP
Sdetail(-  food-) and detail(-	PLQPTPPP
Sdetail(-  food-) and food()	QLTPPPPP
Sdetail(-  food-) and food(-	POKPWPPP
Sdetail(-  food-) comma #exact	PPPPPTMO
Sdetail(-  food-) comma chatter(-	PLTPPPPP
Sdetail(-  food-) comma detail	QOPOQPPP
Sdetail(-  food-) comma detail()	NQKPXOPP
Sdetail(-  food-) comma detail(-	PWKPOPPP
Sdetail(-  food-) stop food()	OUNPOPPP
Sdetail(-  food-) with detail(-	PWJPOPPP
Sdetail(-  food-) with unknown3	SLSPOPPP
Sdetail(-  food--  food-)	ORLPSPPP
Sdetail(-  food-- and food-)	PQRPMPPP
Sdetail(-  food-- with food--	OMNPXOPP
Sdetail--  food-)  #unit	PPTPPMPP
Sdetail--  food-)  chatter	XPOPIPPP
Sdetail--  food-)  chatter(-	PUMPNPPP
Sdetail--  food-)  detail	NOVPNPPP
Sdetail--  food-)  detail(-	PLOPUPPP
Sdetail--  food-)  food(-	QRRPKPPP
Sdetail--  food-)  measure	NPQPOMVP
Sdetail--  food-) comma food(-	PVLPNPPP
Senergy  #exact  food()	WIPPPPPP
Senergy  #exact  food2	VJPPPPPP
Sfigure  chatter  detail	MSPPPPPP
Sfigure  chatter  food()	F\\OOPPPP
Sfigure  food(-  food-)	PLPPTPPP
Sfigure  food3 comma #02	LPPPPQTP
Sfood()  #01  food2	UMNPPPPP
Sfood()  #01 with food()	PSMPPPPP
Sfood()  #02  detail	NNOPTPPP
Sfood()  #02  food()	WRJPOPPP
Sfood()  #02  unknown2	YJOPOPPP
Sfood()  #exact  chatter	QMTPOPPP
Sfood()  #exact  food()	NKYPNPPP
Sfood()  #exact  food2	NLWPOPPP
Sfood()  #exact  measure	NSNPOLUP
Sfood()  #exact  unknown2	KNWPPPPP
Sfood()  #exact  unknown3	TJSPPPPP
Sfood()  #exact comma detail	OWLPOPPP
Sfood()  #exact comma food()	PJWPPPPP
Sfood()  #exact with chatter	HPYPPPPP
Sfood()  #unit  chatter	LVOPOPPP
Sfood()  #unit  food2	LUQPOPPP
Sfood()  #unit  food3	UMOPOPPP
Sfood()  #unit with food()	RUJPPPPP
Sfood()  #w0  food()	NQOOSPPP
Sfood()  #w1  food()	NMUPPPPP
Sfood()  #w2  unknown3	RLNPUPPP
Sfood()  a  chatter	LPPPTPPP
Sfood()  chatter  #02	MPPPPPSP
Sfood()  chatter  #w0	RPOPPRQL
Sfood()  chatter  #w3	LPPPPOVP
Sfood()  chatter  aunit	WPPPPLLQ
Sfood()  chatter  chatter	STOOLPOP
Sfood()  chatter  detail(-	PLWPNPPP
Sfood()  chatter  energy	OPPPPPSN
Sfood()  chatter  food()	TJUNQPPP
Sfood()  chatter  seller	SOPPPPPP
Sfood()  chatter  unknown3	UNROMPPP
Sfood()  chatter comma detail	UPKPPPPP
Sfood()  chatter comma food3	LVOPOPPP
Sfood()  chatter with a	TPPPPLPP
Sfood()  chatter with food()	MJ\\OOPOP
Sfood()  chatter with food2	OPUPMPPP
Sfood()  chatter with food3	JNZPPPPP
Sfood()  chatter with unknown3	LPUPPPPP
Sfood()  detail  #w0	MPVPPNNQ
Sfood()  detail  detail	PQTOMPPP
Sfood()  detail  food()	SLIOYPPP
Sfood()  detail  food(-	PMPPSPPP
Sfood()  detail  food2	PMOPTPPP
Sfood()  detail  measure	PPRPLPUN
Sfood()  detail  unknown3	WONPKPPP
Sfood()  detail with detail	NMVPPPPP
Sfood()  detail with detail(-	PLUPOPPP
Sfood()  detail with food()	NOVPNPPP
Sfood()  detail with food(-	PJWPPPPP
Sfood()  detail with unknown3	JOWPPPPP
Sfood()  detail() and detail	OOKPWPPP
Sfood()  detail(-  food-)	QRMPQPPP
Sfood()  energy comma food()	OUMPOPPP
Sfood()  food()  #01	PPPPOVKP
Sfood()  food()  #exact	OPPPOLTR
Sfood()  food()  #unit	OPOPPWJQ
Sfood()  food()  #w0	NPMPOUSM
Sfood()  food()  a	NPPPMVPP
Sfood()  food()  chatter	UQNPLPPP
Sfood()  food()  chatter(-	RXOPIPPP
Sfood()  food()  detail()	ORWPIPPP
Sfood()  food()  energy	PPSPPPIU
Sfood()  food()  food()	NWYODPPP
Sfood()  food()  food(-	PUSPJPPP
Sfood()  food()  food2	RRVPHPPP
Sfood()  food()  food3	NRWPJPPP
Sfood()  food()  measure	NQNPRTJS
Sfood()  food()  milk(-	PSPPNPPP
Sfood()  food()  seller	VOOPMPPP
Sfood()  food()  unknown1	UOOPMPPP
Sfood()  food()  unknown3	MSUOMPOP
Sfood()  food() and a	IPPPPXPP
Sfood()  food() and detail	LPTPPPPP
Sfood()  food() and food()	QMNPUPPP
Sfood()  food() and food2	PNUPNPPP
Sfood()  food() colon food()	PVKPPPPP
Sfood()  food() comma #w0	OPPPPOVL
Sfood()  food() comma chatter	WPKPOPPP
Sfood()  food() comma detail	NPPPSPPP
Sfood()  food() comma food()	ORJPWPPP
Sfood()  food() comma measure	MPWPPONO
Sfood()  food() line food()	PROPPPPP
Sfood()  food() stop #w0	OPPPPPMU
Sfood()  food() with a	GPPPO[PP
Sfood()  food() with detail	SMTPMPPP
Sfood()  food() with detail(-	PMSPQPPP
Sfood()  food() with food()	OLPPVPPP
Sfood()  food() with unknown3	[JMPOPPP
Sfood()  food(-  food-)	PVUPGPPP
Sfood()  food1  detail	PPVPKPPP
Sfood()  food1  food()	QPLPTPPP
Sfood()  food2  #unit	PPPPPMTO
Sfood()  food2  detail(-	PUPPKPPP
Sfood()  food2  food()	PRSPKPPP
Sfood()  food2 comma detail	OPYPIPPP
Sfood()  food2 with a	LPPPPTPP
Sfood()  food3  chatter	VPPPKPPP
Sfood()  food3  food()	MPZPIPPP
Sfood()  food3  food(-	PVQPIPPP
Sfood()  measure  #02	OPPPTMQP
Sfood()  measure  #w1	UPPPPNNP
Sfood()  measure  chatter	VPOPKPPP
Sfood()  measure  detail	ORPSLPPP
Sfood()  measure  food()	OUOPMPPP
Sfood()  measure  food2	OPVPLPPP
Sfood()  measure  measure()	OPOPOPRS
Sfood()  measure  unknown3	NPLPVPPP
Sfood()  measure comma food2	OPUPMPPP
Sfood()  measure()  food()	QSRPJPPP
Sfood()  unknown1  #01	PPPPWMLP
Sfood()  unknown1  detail	KPPVPPPP
Sfood()  unknown1  detail(-	PNMVOPPP
Sfood()  unknown1  food()	LMJ^OPPP
Sfood()  unknown1  food(-	ONMVPPPP
Sfood()  unknown1  food2	IPPXPPPP
Sfood()  unknown1  food3	MPOUPPPP
Sfood()  unknown1  unknown3	JPOWPPPP
Sfood()  unknown1 with food()	LNWPPPPP
Sfood()  unknown2  food()	OKLWSPPP
Sfood()  unknown2 with food()	ONUPNPPP
Sfood()  unknown2 with food(-	PKVPPPPP
Sfood()  unknown3  food()	MQSRMPPP
Sfood()  unknown3  measure	PPPPWOKP
Sfood()  unknown3  unknown3	VQNPKPPP
Sfood()  unknown3 with detail(-	PKUPPPPP
Sfood() and #02  food()	PKVPPPPP
Sfood() and #02  food(-	PRNPPPPP
Sfood() and #exact  food()	PHYPPPPP
Sfood() and #exact  food(-	PHYPPPPP
Sfood() and #w1  food()	OYJPPPPP
Sfood() and #w2  food2	VKPPOPPP
Sfood() and a  food()	JTTPOPPP
Sfood() and a  food(-	PVKPOPPP
Sfood() and a  unknown2	JURPPPPP
Sfood() and chatter  #03	MPPPPPSP
Sfood() and chatter  aunit	LPPPPTQP
Sfood() and chatter  detail(-	PTMPPPPP
Sfood() and chatter  food()	HZLOSPPP
Sfood() and chatter  food(-	NWLPPPPP
Sfood() and chatter with food()	OLVPOPPP
Sfood() and detail  unknown3	MPOPTPPP
Sfood() and detail() stop unknown1	LPPPTPPP
Sfood() and food()  #exact	PPPPPOMV
Sfood() and food()  #w0	PPPPPOWK
Sfood() and food()  chatter	MONPVPPP
Sfood() and food()  detail	TMLPTPPP
Sfood() and food()  detail(-	PINPYPPP
Sfood() and food()  energy	PPPPPPE]
Sfood() and food()  food()	SAEPhPPP
Sfood() and food()  food(-	PGNP\\PPP
Sfood() and food()  food2	OOLPVPPP
Sfood() and food()  food3	NOJPYPPP
Sfood() and food()  unknown3	PNNRRPPP
Sfood() and food() comma #exact	PPPPPRKT
Sfood() and food() comma #unit	PPPPPPKV
Sfood() and food() comma detail	NOIP[PPP
Sfood() and food() comma detail(-	PYGPPPPP
Sfood() and food() comma food()	Q]>PUPPP
Sfood() and food() comma food(-	PWGPSPPP
Sfood() and food() comma measure	TPPPPMMR
Sfood() and food() line food()	PULPOPPP
Sfood() and food() with food()	QLMPVPPP
Sfood() and food() with food(-	PKMPXPPP
Sfood() and food(-  food-)	ONIP[PPP
Sfood() and food(- and food-)	OOJPXPPP
Sfood() and food2  food()	NNNOWPPP
Sfood() and food3  food()	PPKPUPPP
Sfood() and measure  food()	LWMPPPPP
Sfood() and unknown3  food()	PNMPUPPP
Sfood() colon #unit  food()	PKUPPPPP
Sfood() colon chatter  #exact	MPPPPMWP
Sfood() colon chatter  #w0	PPPPPPMS
Sfood() colon food()  food2	ONUPMPPP
Sfood() comma #unit  food(-	PJVPPPPP
Sfood() comma #w0  food()	MMWPOPPP
Sfood() comma a  food()	LJZPPPPP
Sfood() comma chatter  #w0	QPOPPMMW
Sfood() comma chatter  #w3	JPPPPPVP
Sfood() comma chatter  #w4	MPOPPPUP
Sfood() comma chatter  chatter	KPPPVPPP
Sfood() comma chatter  detail	NPMOVPPP
Sfood() comma chatter  food(-	KTTPNPPP
Sfood() comma chatter with food()	NLJP]PPP
Sfood() comma detail and detail	OOLPWPPP
Sfood() comma detail comma detail	NOVPNPPP
Sfood() comma detail with food()	OLLPYPPP
Sfood() comma detail()  food2	OPOPRPPP
Sfood() comma food()  aunit	OPPPOMUP
Sfood() comma food()  food()	PRCP\\PPP
Sfood() comma food()  measure	PPRPNNTO
Sfood() comma food() and chatter	JTSPOPPP
Sfood() comma food() and detail	LLTPTPPP
Sfood() comma food() and food()	NJSOUPPP
Sfood() comma food() colon food()	PPOPRPPP
Sfood() comma food() comma #exact	PPPPPPTL
Sfood() comma food() comma chatter	JORPUPPP
Sfood() comma food() comma detail(-	PNTPOPPP
Sfood() comma food() comma food()	PEVOXOOO
Sfood() comma food() comma food(-	PHVPTPPP
Sfood() comma food() stop #01	OPPPPTNP
Sfood() comma food() stop food()	PTMPPPPP
Sfood() comma food() with detail	MOOPTPPP
Sfood() comma food() with detail(-	PMTPOPPP
Sfood() comma food() with food()	OQKPUPPP
Sfood() comma food(-  food-)	KOOPWPPP
Sfood() comma food2  food()	QOIPWPPP
Sfood() comma food3 comma detail	OPLPUPPP
Sfood() comma measure  measure	OPPPOPNU
Sfood() comma unknown1  chatter	QPPMRPPP
Sfood() comma unknown2  detail	MPMPVPPP
Sfood() comma unknown2  food()	KOMWRPPP
Sfood() line #exact  food(-	PSNPPPPP
Sfood() line #unit  food(-	PLTPPPPP
Sfood() line food()  food()	PSOPNPPP
Sfood() line food() line food()	OKWPOPPP
Sfood() stop #01  food()	RSMPNPPP
Sfood() stop #exact  food()	PXHPPPPP
Sfood() stop a  detail	NVNPOPPP
Sfood() stop detail  a	JPPPPVQP
Sfood() stop detail  aunit	LPPPPNWP
Sfood() stop detail and detail	MPVPMPPP
Sfood() with #01  detail(-	PMTPPPPP
Sfood() with #01  food(-	PMSPPPPP
Sfood() with #03  food()	PVJPPPPP
Sfood() with #unit  detail(-	RNQPPPPP
Sfood() with a  chatter	MPPPTPPP
Sfood() with a  detail(-	PLUPOPPP
Sfood() with a  food()	NOTPPPPP
Sfood() with a  food(-	OLTPPPPP
Sfood() with asize  food()	OKWOOPPP
Sfood() with aunit  measure(-	PLUPPPPP
Sfood() with chatter  food()	LVOOPPPP
Sfood() with chatter comma food()	UOLPPPPP
Sfood() with detail  detail	OPNPSPPP
Sfood() with detail  food()	MUGOWPPP
Sfood() with detail  food(-	PRHPVPPP
Sfood() with food()  #exact	PPPPPPFZ
Sfood() with food()  #unit	PPPPPOMU
Sfood() with food()  chatter	SOOPOPPP
Sfood() with food()  energy	PPPPPPJW
Sfood() with food()  food(-	PNLPVPPP
Sfood() with food()  measure	NOOPVPLR
Sfood() with food() and food()	PQSOMPPP
Sfood() with food() and food2	TNPPNPPP
Sfood() with food() comma detail	JRPPTPPP
Sfood() with food() comma food(-	PNSPPPPP
Sfood() with food(- and food-)	PNTPNPPP
Sfood() with food2  food()	OOKPVPPP
Sfood() with food2 and food()	RKPPSPPP
Sfood() with food2 comma detail	PPLPUPPP
Sfood() with food3  food3	OPVPKPPP
Sfood() with measure  food()	PSGPVPPP
Sfood() with unknown3  food()	POJPVPPP
Sfood(-  food-)  #0/00	OPOPMPUO
Sfood(-  food-)  #03	SPPPMNTP
Sfood(-  food-)  #unit	OPPPONTP
Sfood(-  food-)  a	MPPPPUOP
Sfood(-  food-)  chatter	XPROIOOO
Sfood(-  food-)  chatter(-	STQPIPPP
Sfood(-  food-)  detail	UPPPLPOP
Sfood(-  food-)  detail()	OQWPIPPP
Sfood(-  food-)  detail(-	PWKPNPPP
Sfood(-  food-)  food()	PTTOKPOP
Sfood(-  food-)  food(-	PTQPLPPP
Sfood(-  food-)  food1	UQNPLPPP
Sfood(-  food-)  food2	SQTOJPOP
Sfood(-  food-)  food3	USQPIPPP
Sfood(-  food-)  unknown1	YOPOJPOO
Sfood(-  food-)  unknown2	[RQPEPOP
Sfood(-  food-)  unknown3	XOQOKPOP
Sfood(-  food-) and #w2	NPPPOSQO
Sfood(-  food-) and detail	QTRPKPPP
Sfood(-  food-) and food()	PUOONPPP
Sfood(-  food-) and food2	OVPPLPPP
Sfood(-  food-) colon chatter	XPLPOPOP
Sfood(-  food-) colon detail(-	PNTPOPPP
Sfood(-  food-) colon energy	PPOPPOWL
Sfood(-  food-) colon food()	PNVONPPP
Sfood(-  food-) colon food3	POTPMPPP
Sfood(-  food-) comma #w0	NORPORPO
Sfood(-  food-) comma #w2	NOOPOOVP
Sfood(-  food-) comma chatter	NOVPNPPP
Sfood(-  food-) comma detail	OOYOKPPP
Sfood(-  food-) comma food()	OVROKOOP
Sfood(-  food-) comma food1	VOOPMPPP
Sfood(-  food-) comma food2	ONWPMPPP
Sfood(-  food-) line #02	SPPPPONP
Sfood(-  food-) line food()	ONWONPPP
Sfood(-  food-) stop detail	UPOPMPPP
Sfood(-  food-) stop food()	QOTPMPPP
Sfood(-  food-) stop unknown3	NUOPOPPP
Sfood(-  food-) with #exact	PPPPPSNP
Sfood(-  food-) with #w0	OOMPPXNO
Sfood(-  food-) with aunit	OOOPPTOP
Sfood(-  food-) with chatter(-	OUNOOOPP
Sfood(-  food-) with food()	SQSOMOOO
Sfood(-  food-) with food3	VNPONOOP
Sfood(-  food-) with unknown2	ZOLPMPPP
Sfood(-  food-) with unknown3	SLTOOPOP
Sfood(-  food--  detail--	OOMOWPOO
Sfood(-  food--  food--	RUQPIPPP
Sfood(- and food-)  food()	PLMPXPPP
Sfood(- and food-)  food(-	OLNPVPPP
Sfood(- and food-) comma detail	OPLPUPPP
Sfood(- and food-) comma food()	TOOPOPPP
Sfood(- and food-) with detail(-	PWJPPPPP
Sfood(- with food-) with food()	PTMPOPPP
Sfood-)  #01  food()	RWIPNPPP
Sfood-)  #01  food(-	OULPOPPP
Sfood-)  #01  food1	WMOPMPPP
Sfood-)  #02  detail	PTLPPPPP
Sfood-)  #02  food(-	PULPOPPP
Sfood-)  #02  food3	PHTPSPPP
Sfood-)  #02  unknown3	LRMPUPPP
Sfood-)  #02 comma food()	PLTPPPPP
Sfood-)  #02 with detail	OULPPPPP
Sfood-)  #exact  #exact	TPPPPPMP
Sfood-)  #exact  food(-	PZIPNPPP
Sfood-)  #exact  food2	NNUPPPPP
Sfood-)  #exact comma detail(-	PULPPPPP
Sfood-)  #exact comma food()	OXJPPPPP
Sfood-)  #exact comma food(-	PVMPOPPP
Sfood-)  #exact comma unknown3	NTOPPPPP
Sfood-)  #exact line food3	VMOPOPPP
Sfood-)  #unit  food()	NYMPNPPP
Sfood-)  #unit  food(-	PUMPOPPP
Sfood-)  #unit comma detail	UOMPNPPP
Sfood-)  #unit with detail(-	PMSPPPPP
Sfood-)  asize  #w1	UPPPPPKP
Sfood-)  chatter  #02	RPPPPTJP
Sfood-)  chatter  #04	KPPPPPUP
Sfood-)  chatter  #unit	MPPPPVKR
Sfood-)  chatter  #w3	VPPPPPKP
Sfood-)  chatter  chatter	XOOOKPPP
Sfood-)  chatter  detail	ROTPLPPP
Sfood-)  chatter  energy	MPPPPPVM
Sfood-)  chatter  food()	UONNQPPP
Sfood-)  chatter  food3	VOLOPPPP
Sfood-)  chatter  measure	SPRPOOOP
Sfood-)  chatter  unknown3	ZOKNOPOP
Sfood-)  chatter with detail(-	PMSPPPPP
Sfood-)  chatter with food()	LTUONOOO
Sfood-)  chatter with food2	LSTPNPPP
Sfood-)  detail  detail	OOPTOPPP
Sfood-)  detail  food()	OQIOXPPP
Sfood-)  detail  food2	OPMPUPPP
Sfood-)  detail  unknown3	QOWPHPPP
Sfood-)  detail with detail	MQSPOPPP
Sfood-)  detail with food()	OI[PNPPP
Sfood-)  detail with food2	MRRPOPPP
Sfood-)  detail(-  food-)	POLPVPPP
Sfood-)  energy  food()	MSLPSPPP
Sfood-)  energy comma food()	PSMPPPPP
Sfood-)  energy comma food(-	PTNPPPPP
Sfood-)  energy line food()	PSNPPPPP
Sfood-)  figure  chatter	NPOPTPPP
Sfood-)  food()  #01	PPPPPTLP
Sfood-)  food()  #02	OPPPOVMP
Sfood-)  food()  #w0	OPPPRUKP
Sfood-)  food()  detail	PXHPQPPP
Sfood-)  food()  detail()	PWQPIPPP
Sfood-)  food()  detail(-	PZMPJPPP
Sfood-)  food()  food()	O]PPEPPP
Sfood-)  food()  food(-	P[OPFPPP
Sfood-)  food()  measure	PPRPRQMO
Sfood-)  food()  measure(-	PTQPLPPP
Sfood-)  food()  unknown3	JXSPLPPP
Sfood-)  food() and food()	PQMPRPPP
Sfood-)  food() comma detail	MPMRTPPP
Sfood-)  food() comma food()	RSJPRPPP
Sfood-)  food() comma food(-	PWLPNPPP
Sfood-)  food() line food()	PWJPPPPP
Sfood-)  food() with detail	PMTPOPPP
Sfood-)  food() with food2	PMVPNPPP
Sfood-)  food() with unknown3	UOLPPPPP
Sfood-)  food(-  food-)	PXJPOPPP
Sfood-)  food(- and food-)	POOPTPPP
Sfood-)  food1  food()	OMVPOPPP
Sfood-)  food1  food(-	PNXPJPPP
Sfood-)  food1 with detail(-	PLUPPPPP
Sfood-)  food2 comma detail	PPIOYPPP
Sfood-)  food2 with food()	OKWPOPPP
Sfood-)  food3  chatter	KPPPVPPP
Sfood-)  food3  food3	QRKPSPPP
Sfood-)  measure  chatter	VPOPKPPP
Sfood-)  measure  detail	MOXOMPPP
Sfood-)  measure  measure	LOOPOPWP
Sfood-)  unknown1  detail(-	NNNVPPPP
Sfood-)  unknown1  food()	JMK^QPPP
Sfood-)  unknown1  food(-	OOLVPPPP
Sfood-)  unknown1  food2	KPOWPPPP
Sfood-)  unknown1  food3	IPOXPPPP
Sfood-)  unknown2  chatter	JPPRTPPP
Sfood-)  unknown2  food()	KQLWQPPP
Sfood-)  unknown2  food(-	PKVPPPPP
Sfood-)  unknown2 with food()	OLVPOPPP
Sfood-)  unknown2 with food(-	PLTPPPPP
Sfood-)  unknown2 with food3	MNVPOPPP
Sfood-)  unknown3  food3	SOJPTPPP
Sfood-) and #01  food()	OUMPPPPP
Sfood-) and #w0  food()	OXKPNPPP
Sfood-) and chatter  #w0	LPPPPRWK
Sfood-) and chatter  food()	KUQOPPPP
Sfood-) and food()  detail	UOKPQPPP
Sfood-) and food()  food()	OELP\`PPP
Sfood-) and food()  food(-	PHOPXPPP
Sfood-) and food() with a	OPPPXIPP
Sfood-) and unknown2  food()	TNPNPPPP
Sfood-) colon #02  detail(-	PMSPPPPP
Sfood-) colon #02  food()	RNRPOPPP
Sfood-) colon #02  food(-	PKUPPPPP
Sfood-) colon #exact  food()	PKUPPPPP
Sfood-) colon #unit  food()	PKUPPPPP
Sfood-) colon food()  food()	RNSPMPPP
Sfood-) comma #exact  food()	PZHPOPPP
Sfood-) comma #exact  food(-	PXIPPPPP
Sfood-) comma #exact with chatter	TPNPOPPP
Sfood-) comma #w0  food()	OIXPOPPP
Sfood-) comma #w1  food(-	PLTPPPPP
Sfood-) comma a  food(-	PTMPPPPP
Sfood-) comma chatter  #0/00	NPOPPPXK
Sfood-) comma chatter  #03	JPPPPPSS
Sfood-) comma chatter  #unit	QPPPPOTL
Sfood-) comma chatter  #w0	OPOPPOWL
Sfood-) comma chatter  #w1	KPPPPPVP
Sfood-) comma chatter  aunit	LPPPPOSS
Sfood-) comma chatter  chatter	KPOPVPPP
Sfood-) comma chatter  detail	JPPPWPPP
Sfood-) comma chatter  food()	LRSOQPPP
Sfood-) comma chatter  measure	LPOPQPUP
Sfood-) comma chatter  measure()	TPPPNPOO
Sfood-) comma detail  chatter	OPOPRPPP
Sfood-) comma detail  food()	NONPUPPP
Sfood-) comma detail colon food(-	PPLPTPPP
Sfood-) comma detail comma detail	NOKQYPPP
Sfood-) comma detail comma measure	OPPPTOOP
Sfood-) comma detail with food()	PNLPWPPP
Sfood-) comma food()  detail	NPOPTPPP
Sfood-) comma food()  food()	OMNPVPPP
Sfood-) comma food()  food2	NPNPUPPP
Sfood-) comma food() and detail	UQKPPPPP
Sfood-) comma food() comma food()	NPVPMPPP
Sfood-) comma food() with a	XPPPPIPP
Sfood-) comma food() with food()	PKRPSPPP
Sfood-) comma food(-  food-)	OOMPVPPP
Sfood-) comma unknown1  chatter	KPSNTPPP
Sfood-) comma unknown1  food()	SPOJUPPP
Sfood-) comma unknown2  detail	NPONUPPP
Sfood-) line #02  food()	PULPPPPP
Sfood-) line #exact  detail(-	PULPPPPP
Sfood-) line #exact  food()	PTMPPPPP
Sfood-) line chatter  food()	KWOOPPPP
Sfood-) line food()  food()	PMPPSPPP
Sfood-) stop #exact  food()	PXKPOPPP
Sfood-) stop chatter  #w0	NPPPPMWO
Sfood-) stop detail  a	HPPPPUSP
Sfood-) with #01  food()	PHYPPPPP
Sfood-) with #03  food()	PIWPPPPP
Sfood-) with #exact  detail(-	PJWPPPPP
Sfood-) with #exact  food()	QIVPPPPP
Sfood-) with #exact  food(-	PKVPPPPP
Sfood-) with #unit  food()	QKUPPPPP
Sfood-) with #unit  food(-	PHXPPPPP
Sfood-) with #unit  food2	PMUPNPPP
Sfood-) with a  food()	MNUPQPPP
Sfood-) with a  food(-	TRKPPPPP
Sfood-) with aunit  detail	MWMPOPPP
Sfood-) with chatter comma food()	LOVPPPPP
Sfood-) with detail  detail(-	PSKPRPPP
Sfood-) with detail  food()	LVFOYPPP
Sfood-) with detail  food(-	OWKOQPPP
Sfood-) with detail  food2	JXOOPPPP
Sfood-) with food()  chatter	MPQPRPPP
Sfood-) with food()  detail	SMTQKPPP
Sfood-) with food()  food()	QGUPTPPP
Sfood-) with food() and detail	SUHPPPPP
Sfood-) with food() and food2	NRVPLPPP
Sfood-) with food() comma #w0	MPPPPPNU
Sfood-) with food() comma chatter	WPLPNPPP
Sfood-) with food() comma detail	NOKPXPPP
Sfood-) with food() with a	JPPPPVPP
Sfood-) with food2 with food()	PRKPSPPP
Sfood-) with measure  food()	OPLPUPPP
Sfood-) with unknown3 with food()	PUKPPPPP
Sfood--  food-)  #05	VPPPOPMP
Sfood--  food-)  #exact	NPPPRPRN
Sfood--  food-)  #w0	SPSPOLMR
Sfood--  food-)  chatter	XQTPEPPP
Sfood--  food-)  detail	QRVQFPPP
Sfood--  food-)  detail()	NTSPLPPP
Sfood--  food-)  detail(-	PNXPJPPP
Sfood--  food-)  energy	PPPPONWN
Sfood--  food-)  food()	PNYPJPPP
Sfood--  food-)  food(-	QVOPJPPP
Sfood--  food-)  food2	VOMPNPPP
Sfood--  food-)  food3	RRTPHPPP
Sfood--  food-)  measure	NOTPLPSO
Sfood--  food-)  unknown1	WONPMPPP
Sfood--  food-)  unknown2	YOOPKPPP
Sfood--  food-)  unknown3	QUPPKPPP
Sfood--  food-) and aunit	LPPPPUPP
Sfood--  food-) and detail(-	PRNPPPPP
Sfood--  food-) colon food1	LPVPNPPP
Sfood--  food-) comma #w1	WPPPPKOP
Sfood--  food-) comma chatter	YOKPNPPP
Sfood--  food-) comma food(-	PSOPOPPP
Sfood--  food-) comma unknown1	XPPPIPPP
Sfood--  food-) stop food(-	PVNPNPPP
Sfood--  food-) with #unit	NPPPPUNP
Sfood--  food-) with chatter	WPMPMPPP
Sfood--  food-) with detail	SRPPLPPP
Sfood--  food-) with detail(-	PLUPPPPP
Sfood--  food-) with food()	PKVPPPPP
Sfood--  food-) with food2	MPVPMPPP
Sfood--  food-) with measure	TPRPNNPP
Sfood--  food--  food-)	SNRPMPPP
Sfood-- and food-)  food()	PSLPQPPP
Sfood-- with food-) comma food()	PTMPOPPP
Sfood-- with food-- and food-)	PLPPUPPP
Sfood1  chatter  detail()	KSSPPPPP
Sfood1  chatter  food()	QKTRNPPP
Sfood1  detail()  detail	NQSPNPPP
Sfood1  food()  detail	SPQPMPPP
Sfood1  food() comma detail	SPQPMPPP
Sfood2  #w1  energy	PPPPVNLP
Sfood2  chatter  detail	RPLPRPPP
Sfood2  chatter  detail(-	WJOPQPPP
Sfood2  chatter  food()	QMPPRPPP
Sfood2  food()  chatter	QPPPPPPP
Sfood2  food()  detail	SSNPLPPP
Sfood2  food()  food()	QKUPOPPP
Sfood2  food()  food2	POWPJPPP
Sfood2  food()  food3	OWNPLPPP
Sfood2  food() and food()	PIPPWPPP
Sfood2  food(-  food-)	POUPLPPP
Sfood2  food2  food()	POXPIPPP
Sfood2  measure  chatter	MPPPSPPP
Sfood2  measure  food()	POVPKPPP
Sfood2 comma #02  food()	TMPPOPPP
Sfood2 comma #04 colon detail	PPMPSPPP
Sfood2 comma food() comma detail	OPLPUPPP
Sfood3  #exact  food()	PVJPPPPP
Sfood3  chatter  food()	PPMPSPPP
Sfood3  chatter with food()	OUMPPPPP
Sfood3  food()  #02	QPPPOUKP
Sfood3  food()  detail	OQSPMPPP
Sfood3  food()  food(-	PPTPLPPP
Sfood3  food()  food3	OOVPKPPP
Sfood3  food()  unknown3	XOMPKPPP
Sfood3  food() comma food()	OONPUPPP
Sfood3  food() with food()	QLQPSPPP
Sfood3  food() with food(-	PMTPPPPP
Sfood3  food2  food()	OOWPJPPP
Sfood3  food3  food()	RQJPTPPP
Sfood3  food3  food(-	PUOPMPPP
Sfood3  measure()  food()	POVPJPPP
Sfood3  unknown1  chatter	LPPPTPPP
Sfood3 with detail  food()	PPPPPPPP
Smeasure  #05  food()	NRPPPPPP
Smeasure  chatter with food(-	PMTPOPPP
Smeasure  detail with food()	OTNPOPPP
Smeasure  food()  chatter	WOPPIPPP
Smeasure  food()  food(-	PTSPJPPP
Smeasure  food() and food()	PPLPUPPP
Smeasure  food() with food()	NMYPLPPP
Smeasure  food(-  food-)	PPLPUPPP
Smeasure  food(- with food-)	NONPVPPP
Smeasure  measure()  detail	OVKPPPPP
Smeasure comma #exact  food()	PTLPPPPP
Smeasure()  food()  food()	OSQPMPPP
Smeasure() with #exact  food(-	PKUPPPPP
Smeasure(-  food-)  #exact	PPPPPORP
Smeasure(-  food-)  detail	LPWPMPPP
Smeasure(-  food-)  detail(-	PQUPKPPP
Smeasure(-  food-)  food()	PIVPQPPP
Smeasure(-  food-)  food(-	PRLPSPPP
Smeasure(-  food-)  measure	PPPPLRSP
Smeasure--  food-)  food()	PQTPKPPP
Smeasure--  food-) with food()	PHUPSPPP
Smilk(-  food-)  food()	PTMPOPPP
Sseller  #04  chatter	LPSPQPPP
Sseller  #unit  detail	NNUPPPPP
Sseller  chatter  chatter	LPPPTPPP
Sseller  detail  unknown2	NPOPSPPP
Sseller  food()  #exact	OPPPPLUP
Sseller  food()  chatter	OPUPMPPP
Sseller  food()  detail	MNUPQPPP
Sseller  food()  food()	PGUPUPPP
Sseller  food()  unknown1	IPXPOPPP
Sseller  food()  unknown2	KPPPVPPP
Sseller  food()  unknown3	SOOPPPPP
Sseller  food3  detail	OPLPVPPP
Sseller  food3  food(-	PVOPKPPP
Sseller  measure  food()	PMUPOPPP
Sseller  unknown1 stop #01	NPPPUMOP
Sseller  unknown1 stop detail(-	PLPPUPPP
Sseller  unknown3  detail	PPVPKPPP
Sseller()  unknown1  #02	PPPPTNNP
Sseller(-  food-)  food()	NRTPLPPP
Sunknown1  a  food()	WJPPPPPP
Sunknown1  chatter  #w1	KPPPPPUP
Sunknown1  chatter  a	YPPPPHPP
Sunknown1  chatter  energy	RPPPPPRL
Sunknown1  chatter  food()	SMMTOPPP
Sunknown1  chatter  food(-	WIPPPPPP
Sunknown1  chatter  measure	WPPPOKQP
Sunknown1  detail  chatter	UPPPKPPP
Sunknown1  food()  detail	SNJVOPPP
Sunknown1  food()  measure	PPOPLPVP
Sunknown1  food()  unknown3	LPPOUPPP
Sunknown1  food() and food()	PIMZQPPP
Sunknown1  food() and food(-	PMOUOPPP
Sunknown1  food() with detail(-	PSMPPPPP
Sunknown1  unknown1  #exact	LPPPPUPP
Sunknown1  unknown1  food()	WROIPPPP
Sunknown1  unknown3  food()	MMNUSPPP
Sunknown2  #exact  detail	UKSPNPPP
Sunknown2  a  detail	UKPPPPPP
Sunknown2  a  food2	VKPPPPPP
Sunknown2  chatter  #exact	LPPPPTPP
Sunknown2  chatter  detail	WNLPOPPP
Sunknown2  chatter  food()	UGSQPPPP
Sunknown2  chatter  food(-	VLQPMPPP
Sunknown2  food()  food()	OOXPKPPP
Sunknown2  food()  food(-	PLRPSPPP
Sunknown2  food()  measure	QOOPWMMP
Sunknown2  food() comma detail	RORPMPPP
Sunknown2  unknown2  food()	NRSPMPPP
Sunknown2 with food() and detail	TPLPPPPP
Sunknown3  #04  food()	KUPPPPPP
Sunknown3  #unit  food()	NLVPPPPP
Sunknown3  a  food()	VOLPPPPP
Sunknown3  chatter  asize	VPPPPKPP
Sunknown3  chatter  food()	VGNWNPPP
Sunknown3  chatter  food(-	WJPPPPPP
Sunknown3  chatter with food()	NUMPPPPP
Sunknown3  detail  food()	PNNPUPPP
Sunknown3  food()  #02	PPPPPKUP
Sunknown3  food()  #exact	PPPPPVJP
Sunknown3  food()  detail	UPRQIPPP
Sunknown3  food()  food()	NRSPMPPP
Sunknown3  food()  unknown3	UKQPPPPP
Sunknown3  food() with food()	NUNPOPPP
Sunknown3  food(-  food-)	QOXPHPPP
Sunknown3  food3  detail	NNOPUPPP
Sunknown3  food3  food(-	TJOPSPPP
Sunknown3  measure  figure	NPPPRPPP
Sunknown3  measure  food()	TJQRNPPP
Sunknown3  unknown1 with food()	WMMOPPPP
Sunknown3  unknown3  food()	VJOPQPPP
T #0,02  food() ^ ^	NLPPPVPP
T #0.02  food() ^ ^	LPPPPUPP
T #0.02  food(-  food-)	NOPPOUOP
T #0/00  chatter  chatter	YNOPPKOP
T #0/00  food() ^ ^	OOOPNYMP
T #0/00 ^ ^ ^ ^	NOOOPOTS
T #01  detail  food()	OPPPPULP
T #01  detail(-  food-)	OPPPPVKP
T #01  food()  #unit	SPPPPSKP
T #01  food() ^ ^	PPPPOTMP
T #01  food() comma #exact	PPPPPMTP
T #01 colon #exact stop measure	LOPPPVOP
T #01 comma #02  food()	LOPPPUPP
T #01 stop food()  #02	QPPPPOPP
T #01 stop food(-  food-)	TOPPPMPP
T #01size  food() ^ ^	NPPPPTNP
T #01size ^ ^ ^ ^	OPPPPOSP
T #02  chatter  #03	KPPPPOVP
T #02  chatter  #05	UPPPOPLP
T #02  chatter  food(-	NPPPRSMP
T #02  chatter  unknown2	UPPPPKQP
T #02  chatter ^ ^	VPPPONMP
T #02  chatter(-  food-)	QOPPRRMP
T #02  detail  detail	OPPPUQKP
T #02  detail  food()	MPPPQQQP
T #02  detail(-  food-)	NOPPOUOP
T #02  detail(-  food--	OPPPPTMP
T #02  figure  chatter	LPPPOPUP
T #02  food()  #01	OPPPORPP
T #02  food()  #exact	POPPPNTP
T #02  food()  a	OPPPPULP
T #02  food()  chatter	UPPPPMOP
T #02  food()  detail(-	PPPPPKUP
T #02  food() ^ ^	NOPPOXMP
T #02  food() and a	JPPPSVMP
T #02  food() comma food()	OOPPPOTP
T #02  food() with food()	LPPPPWNP
T #02  food(-  food-)	NSPPOPPP
T #02  food2  food(-	P\\PPPDPP
T #02  food3 stop food3	TPPPPLPP
T #02  unknown1  chatter	UPPPPMOP
T #02  unknown1  food()	SPPPOMRP
T #02  unknown3  chatter	WPPPPLMP
T #02  unknown3  unknown2	UPPPPKPP
T #02  unknown3 ^ ^	KORPQXKP
T #02 stop food() ^ ^	UPPPOOMP
T #02 with food() ^ ^	PPPPPNTP
T #03  chatter  chatter	VPPPPKOP
T #03  chatter  food(-	UPPPPKPP
T #03  food() and #02	KPPPPUOP
T #03  unknown3  chatter	TPPPPOMP
T #04  food() ^ ^	MMRPMWPP
T #04  food1  chatter	TNPPPNPP
T #04  food2  food()	LVPPPNPP
T #04  food2 ^ ^	LNPPRVOP
T #04  unknown3  food()	TOPPPMPP
T #04  unknown3 ^ ^	SPPPNSMP
T #05  chatter  chatter	UPPPNPOO
T #05  chatter  food()	LQPPPSPP
T #05  chatter  food3	LOOPPPSS
T #05  chatter  measure	KTPPSOOP
T #05  food()  #05	NPPPNPVP
T #05  food() ^ ^	TMPPOROP
T #05  food(-  food-)	NTPPQNOO
T #05  food1  unknown1	WLPPPOPP
T #05  food1 ^ ^	MOVPNPOP
T #05  unknown2  chatter	UNPPNOPP
T #05  unknown3  #05	LPPPNWPP
T #05  unknown3  unknown2	VNOPONPP
T #exact  chatter  chatter	VPPPPKOP
T #exact  chatter ^ ^	OPPPOMPT
T #exact  detail  #exact	YPPPOLLP
T #exact  detail  detail(-	MPPPRRNP
T #exact  detail  energy	ZPPPPHNP
T #exact  detail  food()	KPPPUULP
T #exact  detail  food(-	MPPPTRLP
T #exact  detail  food2	LPPPPVOP
T #exact  detail  food3	HPPPPXPP
T #exact  detail ^ ^	LPPPOKWR
T #exact  food()  #unit	PPPPPKVP
T #exact  food()  aunit	PPPPPLUP
T #exact  food()  chatter	KPPPPYMP
T #exact  food()  detail	PPPPPVJP
T #exact  food()  measure	OPPPSRKP
T #exact  food()  unknown1	SPPPPKRP
T #exact  food() ^ ^	OOPPSWIO
T #exact  food2 ^ ^	QPPPPTLP
T #exact  unknown1  chatter	TPPPPMOP
T #exact  unknown2  food()	OPPPPMTP
T #exact  unknown3 ^ ^	MPPPPSPP
T #unit  #01  food()	PPPPPLTP
T #unit  #unit  food()	PPPPPKVP
T #unit  chatter  chatter	NOOPOPVP
T #unit  chatter ^ ^	OOPPUMMT
T #unit  chatter(-  food-)	PPPPPUKP
T #unit  detail  detail	PPUPPQLP
T #unit  detail(-  food-)	OOOPPTOP
T #unit  food()  #exact	ONPPPLXP
T #unit  food()  #unit	OOPPPJXP
T #unit  food()  chatter	WPPPPKOP
T #unit  food()  food()	PUOPPLPP
T #unit  food()  food(-	PPPPPTMP
T #unit  food() ^ ^	NOPPOUOP
T #unit  food() and a	OQPPPTLP
T #unit  unknown1  food()	PPPPPLUP
T #unit  unknown3  chatter	VPPPOPLP
T #unit ^ ^ ^ ^	QOPONNRS
T #unit and food() ^ ^	PPPPPLVP
T #unit colon #exact stop food(-	ONPPPTPP
T #unit with food() ^ ^	OPPPOOSP
T #w0  chatter  food()	TPOPOUJO
T #w0  detail(-  food-)	RPPPRRLO
T #w0  food()  #w0	VPPPPLNP
T #w0  food()  detail	PTOPPKSP
T #w0  food()  food()	NPMPPVPO
T #w0  food() ^ ^	SNSPOTKN
T #w0  food() and chatter	MPPPPTPO
T #w0  food(-  food-)	NQNPOVOO
T #w0  food1  #02	ONPPPTPO
T #w0  food1  food()	NOPPPUNP
T #w0  unknown1  chatter	TPOPPPNP
T #w0  unknown3  food()	MNPPPRSP
T #w0 with food() ^ ^	NPPPPNVO
T #w1  chatter  chatter	VPPPPJPP
T #w1  chatter  food()	VPPPPKOP
T #w1  chatter ^ ^	XPPPPPIP
T #w1  detail(-  food-)	MPPPPWLP
T #w1  energy ^ ^	NPPPPNTP
T #w1  food() comma chatter	LPPPPTPP
T #w2  chatter  food()	RSPPPLOP
T #w2  chatter  measure	MOPPPTPP
T #w2  detail(-  food-)	NNPPPVOP
T #w2  energy  chatter	NNPPPLPY
T #w2  food()  food()	OVPPRKOP
T #w2  food() with a	XOPPPJPP
T #w2  food() with chatter	LPPPPUPP
T #w2  unknown3  food()	OQVPQKMP
T #w3  #w4 ^ ^	TPPPMPOP
T #w3  chatter  chatter	WPPPPNLP
T #w3  detail(-  food-)	LOPPPWOP
T #w3  food() ^ ^	TLPPRNOP
T #w3  unknown3 ^ ^	LPPPNPXP
T #w4  food() ^ ^	LNPPPVPP
T a  chatter  #03	JPPPPVPP
T a  chatter  chatter	UPPPQHSP
T a  chatter  food()	XPPPPHPP
T a  chatter  measure	EPPPPXTP
T a  chatter  measure()	HPPPPXPP
T a  chatter  unknown1	WPPPPIPP
T a  chatter ^ ^	MPPPPNVP
T a  detail  #w2	JPPPPVPP
T a  detail  chatter	WPPPPIPP
T a  detail(-  food-)	MOPPOVOP
T a  food()  food()	JRPPOTPP
T a  food()  food1	WPPPPIPP
T a  food()  measure	KPPPPUPP
T a  food()  unknown1	WPPPPIPP
T a  food()  unknown2	WPPPPIPP
T a  food() and #w0	LPPPPTPP
T a  food() and a	FPPPPZPP
T a  food() and chatter	UPPPPLPP
T a  food() comma unknown1	XPPPPHPP
T a  food() stop chatter	PPPPPPPP
T a  food() stop detail	KPPPPUPP
T a  food() with a	KPPPPWNP
T a  food() with aunit	IPPPPWPP
T a  food() with chatter	SPPPPMPP
T a  food() with food(-	LPPPPUOP
T a  food(-  detail--	LPPPPTPP
T a  food(- and food--	JPPPPVPP
T a  food1  food()	QPPPPOPP
T a  food1  measure()	KPPPPUPP
T a  food2  food(-	KPPPPUPP
T a  unknown2  detail(-	JPPPPVPP
T a  unknown2  food(-	JPPPPVPP
T a  unknown2  measure()	LPPPPTPP
T a  unknown2  unknown1	YPPPOIOP
T a  unknown2  unknown2	VPPPPJPP
T a with food() ^ ^	OPPPPJWP
T asize  detail(-  food-)	MPPPPUOP
T asize  food() ^ ^	MPPPOVNP
T aunit  chatter(-  food-)	MPPPPUPP
T aunit  detail  food(-	KPPPPUPP
T aunit  detail(-  food-)	PPPPPSNP
T aunit  food() ^ ^	QOPPPULP
T aunit  food() and a	LPPPOVOP
T aunit  food() and aunit	LPPPPUPP
T aunit  food2 with chatter	TPPPPLPP
T aunit ^ ^ ^ ^	PPPPPMQS
T chatter  #03  food()	LUPPOPPP
T chatter  #04  food()	MSPPPPPP
T chatter  #exact  detail	UNPPMPPP
T chatter  #exact ^ ^	LPSPRPPP
T chatter  chatter  #exact	VNOPNOPP
T chatter  chatter  #w2	KPPPUPPP
T chatter  chatter  chatter(-	JVPPPPPP
T chatter  chatter  detail(-	NUPPOPPP
T chatter  chatter  energy	TLPPPPPP
T chatter  chatter  food(-	JSPPUPPP
T chatter  chatter  seller	KPPPUPPP
T chatter  chatter ^ ^	TQRPIPPP
T chatter  detail  food(-	KVPPPPPP
T chatter  detail(-  detail--	JVPPPPPP
T chatter  energy ^ ^	UNPPOPPP
T chatter  figure ^ ^	SPPPMPPP
T chatter  food()  #01	LWPPNPPP
T chatter  food()  #02	LQPPSPPP
T chatter  food()  #exact	HUPPTPPP
T chatter  food()  energy	RNPPPPPP
T chatter  food()  food()	KTQPQPPP
T chatter  food()  food(-	QKRPRPPP
T chatter  food()  measure	IRSPSPPP
T chatter  food()  unknown2	TNPPNPPP
T chatter  food() ^ ^	MNSOTPPP
T chatter  food() and food()	YMPPKPPP
T chatter  food() and food(-	KUPPPPPP
T chatter  food() comma detail	JSPPTPPP
T chatter  food(-  food-)	RLPOSPPP
T chatter  food(-  food--	KRPPSPPP
T chatter  food1  food(-	JVPPPPPP
T chatter  food2  chatter	TOPOOPPP
T chatter  food3  chatter	VMOPNPPP
T chatter  seller ^ ^	XPOPIPPP
T chatter  unknown1  chatter	UKOPQPPP
T chatter  unknown2  chatter	TKPPQPPP
T chatter  unknown2 ^ ^	RPTPKPPP
T chatter  unknown3  chatter	UMPPOPPP
T chatter  unknown3  food()	UMNPQPPP
T chatter  unknown3  unknown3	KVPPPPPP
T chatter comma #exact ^ ^	ISPPTPPP
T chatter with detail(-  food-)	WPOPJPPP
T chatter with food()  food()	TPOPNPPP
T chatter with food() and food()	ROOPPPPP
T chatter with food(-  food-)	UROPKPPP
T chatter()  chatter  energy	UKPPPPPP
T chatter()  food()  #unit	KXPPPNPP
T chatter(-  chatter--  food-)	NUOPPOPP
T chatter(-  food-)  #02	TLPPPPPP
T chatter(-  food-)  #exact	OSTPKOPP
T chatter(-  food-)  detail(-	OVNPNPPP
T chatter(-  food-)  energy	TLPPPPPP
T chatter(-  food-)  figure	WMOPMPPP
T chatter(-  food-)  food()	OQPPQPPP
T chatter(-  food-)  food(-	SHRPSPPP
T chatter(-  food-)  unknown1	UKPPPPPP
T chatter(-  food-) and chatter	SLRPPPPP
T chatter(-  food-) comma chatter	KUPPPPPP
T chatter(-  food-) with food()	KVPPQOPP
T chatter(-  food-) with food(-	LWNPPPPP
T chatter(-  food--  food-)	K\\OOLOOO
T detail  #01  food()	KPPPUPPP
T detail  #04  food()	WIPPPPPP
T detail  #exact  chatter	TNOPOPPP
T detail  #exact  detail	MOYPKPPP
T detail  #exact  food()	OMRPRPPP
T detail  #exact ^ ^	QLWPLPPP
T detail  #unit ^ ^	WNLPOPPP
T detail  #w1 ^ ^	XOKPOPPP
T detail  a  food(-	UKPPPPPP
T detail  aunit  food(-	TLPPPPPP
T detail  chatter  #02	TOPPNPPP
T detail  chatter  a	SMPPPPPP
T detail  chatter  chatter	YHQPOPPP
T detail  chatter  unknown3	NSUPKPPP
T detail  chatter ^ ^	RQKRQPPP
T detail  chatter with food()	WMMPOPPP
T detail  detail  #exact	NOUPNPPP
T detail  detail  chatter	UPPPJPPP
T detail  detail  food()	JTPPSPPP
T detail  detail  food(-	OONQSPPP
T detail  detail ^ ^	OMUOOPPP
T detail  detail and a	OPKPVPPP
T detail  detail(-  food-)	OVMOPOPO
T detail  energy ^ ^	UJPPPPPP
T detail  figure  food3	VNLPOPPP
T detail  food()  #02	NWLPOPPP
T detail  food()  #03	KUPPPPPP
T detail  food()  #unit	GYPPQPPP
T detail  food()  a	VJPPPPPP
T detail  food()  detail	NPQPQPPP
T detail  food()  detail(-	OVIPRPPP
T detail  food()  energy	KSOPSPPP
T detail  food()  food()	JZOOPOOP
T detail  food()  food(-	JZOPMPPP
T detail  food()  food2	KTPPRPPP
T detail  food()  food3	NSKPTPPP
T detail  food()  measure	POTPMPPP
T detail  food()  unknown1	NUKPRPPP
T detail  food()  unknown3	TKOPQPPP
T detail  food() ^ ^	MUPOQOOO
T detail  food() and #unit	VJPPPPPP
T detail  food() and a	JXNPQPPP
T detail  food() and asize	NTOPPPPP
T detail  food() and food(-	ISTPQPPP
T detail  food() comma #exact	JSOPTPPP
T detail  food() comma aunit	VLNPPPPP
T detail  food() comma chatter	JVOPRPPP
T detail  food() comma detail	GVMPVPPP
T detail  food() comma unknown1	JVSPMPPP
T detail  food() with chatter	MWMPPPPP
T detail  food() with food()	PPNPSPPP
T detail  food(-  chatter--	KUPPPPPP
T detail  food(-  detail--	TLPPPPPP
T detail  food(-  food-)	KTNOWOOO
T detail  food(-  food--	QNOPRPPP
T detail  food2  food()	IWLPUPPP
T detail  food2  food(-	LTPPPPPP
T detail  food2  unknown2	ULPPPPPP
T detail  food2 ^ ^	LVRPLPPP
T detail  food3  food()	LUPPPPPP
T detail  food3  measure	OSNPPPPP
T detail  food3 ^ ^	LSRPPPPP
T detail  measure ^ ^	NPOUNPPP
T detail  unknown1  unknown1	VJPPPPPP
T detail  unknown1 ^ ^	YPIPNPPP
T detail  unknown3  chatter	VJPPPPPP
T detail  unknown3  food()	LSPPQPPP
T detail and a  food()	ROUPKPPP
T detail and food() ^ ^	MPNPVPPP
T detail comma #exact  food()	NOTPOPPP
T detail comma #exact ^ ^	MPLPWPPP
T detail comma detail  food()	VJQPPPPP
T detail comma detail(-  food-)	OPKTSPPP
T detail comma food()  #exact	LPTQOPPP
T detail comma food()  chatter	VJPPPPPP
T detail with a  detail(-	KPSPRPPP
T detail with detail  food()	WPLPNPPP
T detail with detail(-  food-)	XOMPLPPP
T detail with food()  food()	WOOPLPPP
T detail with food() ^ ^	RNUPLPPP
T detail with food() and food()	^OHPMPPP
T detail with food() and food(-	SPNPPPPP
T detail with food() comma food()	XOKPOPPP
T detail with food(-  food-)	WOPPKPPP
T detail with food2  food()	VOOPLPPP
T detail with unknown2  food()	VNLPPPPP
T detail()  detail  food()	VKOPQPPP
T detail()  food()  food()	QOVPLPPP
T detail()  food()  food(-	OVNPMPPP
T detail()  food() ^ ^	KVSPNPPP
T detail()  food(-  food-)	PSMPROPP
T detail()  measure  food()	VMOPOPPP
T detail() ^ ^ ^ ^	OTMOTPOO
T detail() comma unknown2  food(-	VJPPPPPP
T detail(-  chatter--  food-)	OTQPMPPP
T detail(-  detail--  food-)	MPQPRPPP
T detail(-  food-)  #01	PVNPLPPP
T detail(-  food-)  #02	PTOPMPPP
T detail(-  food-)  #exact	OQSPNPPP
T detail(-  food-)  #unit	NVRPLOPP
T detail(-  food-)  chatter	VKUOLPPP
T detail(-  food-)  food(-	RUNPLPPP
T detail(-  food-)  food2	WIRPNPPP
T detail(-  food-)  food3	SKTPNPPP
T detail(-  food-)  unknown1	SJOPUPPP
T detail(-  food-) and chatter	LVPPOPPP
T detail(-  food-) and food()	LNVPPPPP
T detail(-  food-) and food(-	ORMPRPPP
T detail(-  food-) comma chatter	PTMOQOOO
T detail(-  food-) stop chatter	VKPPPPPP
T detail(-  food-) with #01	PLTPPPPP
T detail(-  food-) with chatter	NTPPOPPP
T detail(-  food-) with food()	LNROWOPP
T detail(-  food--  food-)	NVOOPOOO
T detail(-  food--  food--	OMLPXPPP
T detail(- and food--  food-)	LVPPMPPP
T energy  #exact  food()	NOPPPMPU
T energy  chatter  chatter()	OPPPPLPU
T energy  chatter ^ ^	KPPPONPW
T energy  detail(-  food-)	OPPPPVPK
T energy  food() ^ ^	POPPQYMJ
T energy  food(-  food-)	OOPPTTLN
T energy  measure  food()	OPPPPVNM
T energy ^ ^ ^ ^	OOOPOORT
T energy with unknown1 ^ ^	PPPPPPMT
T figure  chatter  chatter	[KPPLPPP
T figure  chatter  food()	FWPPSPPP
T figure  chatter  food(-	FVPPTPPP
T figure  chatter  food2	GWPPRPPP
T figure  chatter  unknown1	WLPPMPPP
T figure  chatter  unknown2	WJPPOPPP
T figure  food2  food()	ISPPTPPP
T figure  food2  food(-	IWPPPPPP
T figure  unknown1  food()	SNPPPPPP
T figure  unknown1  measure	LSPPRPPP
T food()  #01  food()	NURPKPPP
T food()  #01  food(-	MWPPMPPP
T food()  #02  food()	KTRPOPPP
T food()  #02  food(-	NUMPPPPP
T food()  #exact  a	PTPPLPPP
T food()  #exact  detail(-	MWLPPPPP
T food()  #exact  food()	NQWPJPPP
T food()  #exact comma food()	NOMPVPPP
T food()  #unit  chatter	JWPPPPPP
T food()  #unit  food()	K[NPLPPP
T food()  #unit  food(-	PSOPOPPP
T food()  #unit ^ ^	MTPPQPPP
T food()  #w0  food()	NVPPLPPP
T food()  #w0 ^ ^	PLTPPPPP
T food()  #x2  food()	OTPPNPPP
T food()  a  food()	NYNPLPPP
T food()  chatter  #0/00	PNNPTPPP
T food()  chatter  #03	MSQPOPPP
T food()  chatter  #exact	JUQPPPPP
T food()  chatter  #unit	KSRPPPPP
T food()  chatter  #w0	LRRPPPPP
T food()  chatter  chatter	WOOONOOO
T food()  chatter  food()	IWOPRPPP
T food()  chatter  food1	XHNPRPPP
T food()  chatter  food2	SJPPTPPP
T food()  chatter  measure	TJPPRPPP
T food()  chatter  unknown1	YIOPOPPP
T food()  chatter  unknown2	[GLPRPPP
T food()  chatter  unknown3	WJPOPPPP
T food()  chatter and food()	ITRPQPPP
T food()  chatter comma unknown1	TLPPPPPP
T food()  chatter stop chatter	VJPPPPPP
T food()  chatter stop food()	RNPPPPPP
T food()  chatter with chatter	WKPPOPPP
T food()  chatter with food()	ETRPVPPP
T food()  chatter with food(-	LTOPRPPP
T food()  chatter(-  food-)	NZMPKPPP
T food()  chatter(-  food--	PUOPLPPP
T food()  detail  chatter	OOSPOPPP
T food()  detail  food()	PXMPKPPP
T food()  detail  food2	UKPPQPPP
T food()  detail  unknown2	TNMPQPPP
T food()  detail ^ ^	NMTROPPP
T food()  detail with food()	MLSPTPPP
T food()  detail(-  food-)	OWMPNPPP
T food()  detail(-  food--	OWMPMPPP
T food()  energy ^ ^	WHPPQPPP
T food()  food()  #02	KVPPPPPP
T food()  food()  #unit	NUPPMPPP
T food()  food()  chatter(-	RTNPMPPP
T food()  food()  detail(-	LUPPOPPP
T food()  food()  energy	PTJPSPPP
T food()  food()  food()	JSXOMOOP
T food()  food()  food(-	LYPPLPPP
T food()  food()  food2	NPSPNPPP
T food()  food()  food3	OMZPJPPP
T food()  food()  measure	PSKPSPPP
T food()  food()  unknown1	PNUPLPPP
T food()  food()  unknown3	RQRPLPPP
T food()  food() ^ ^	OVMPPPPP
T food()  food() and a	OSPPOPPP
T food()  food() and food()	NK[PLPPP
T food()  food() and food(-	MOUPPPPP
T food()  food() comma food()	PVGPSPPP
T food()  food() with #unit	KTOPRPPP
T food()  food() with a	LTPPPPPP
T food()  food() with aunit	LUMPRPPP
T food()  food() with chatter	LTPPOPPP
T food()  food() with food()	NOQPSPPP
T food()  food() with unknown1	WIPPPPPP
T food()  food(-  food-)	RUNONOOO
T food()  food(-  measure--	PVNPLPPP
T food()  food1  chatter	UKQPPPPP
T food()  food1  unknown2	ZFPPPPPP
T food()  food1 ^ ^	RLNPUPPP
T food()  food2  #unit	PTQPKPPP
T food()  food2  chatter	YFQPPPPP
T food()  food2  food()	NPWPLPPP
T food()  food2  food2	RJRPRPPP
T food()  food2 comma food()	VJPPPPPP
T food()  food3  food()	MUPPNPPP
T food()  food3  unknown2	UKPPPPPP
T food()  measure  #02	TMSPLPPP
T food()  measure  detail(-	PVOPKPPP
T food()  measure  food()	M[PPHPPP
T food()  measure and a	KSOPSPPP
T food()  unknown1  a	KUPPPPPP
T food()  unknown1  chatter	\\GPMQPPP
T food()  unknown1  food()	JPLTWPPP
T food()  unknown1  unknown1	VJPPPPPP
T food()  unknown1  unknown2	SJTPPPPP
T food()  unknown1 ^ ^	QORSLPPP
T food()  unknown1 stop a	VJPPPPPP
T food()  unknown1 stop chatter	RNPPPPPP
T food()  unknown2  chatter	VLOOQPPP
T food()  unknown2  detail(-	SMNPRPPP
T food()  unknown2  food()	TNQPMPPP
T food()  unknown2  food(-	ZFPPPPPP
T food()  unknown2  unknown1	XHPPPPPP
T food()  unknown2  unknown2	\\DPPPPPP
T food()  unknown2 ^ ^	ZJTNKPPP
T food()  unknown2 with food()	IXOPQPPP
T food()  unknown3  #02	LTPPPPPP
T food()  unknown3  #unit	SKSPNPPP
T food()  unknown3  chatter	XIOPOPPP
T food()  unknown3  detail(-	OVNPMPPP
T food()  unknown3  unknown3	WMMPOPPP
T food()  unknown3 with chatter	UKPPPPPP
T food() ^ ^ ^ ^	PRQRQONO
T food() and #02  food()	LPVPOPPP
T food() and #03  food()	OULPPPPP
T food() and #unit  food()	NMRPSPPP
T food() and #unit  food(-	NTMPPPPP
T food() and a  chatter(-	OSPPNPPP
T food() and aunit  food(-	OSMPPPPP
T food() and chatter  a	YHPOPPPP
T food() and chatter  chatter	ROQOOPPP
T food() and chatter  food()	MVNOQPPP
T food() and detail  a	PTLPPPPP
T food() and food()  chatter	NTQPNPPP
T food() and food()  detail	OPUPLPPP
T food() and food()  food()	JRHO^PPP
T food() and food() ^ ^	NRTQLPPP
T food() and food() and food()	JVQOPPPP
T food() and food() comma a	MPUPNPPP
T food() and food() comma food()	NPVPLPPP
T food() and food() with unknown3	PMWPLPPP
T food() and food(-  food-)	KTMPUPPP
T food() and food2 ^ ^	MRSPOPPP
T food() and food3 ^ ^	RKSPPPPP
T food() and unknown2  chatter	VJPPPPPP
T food() and unknown3 ^ ^	SQKPQPPP
T food() colon #02  food()	VIPPQPPP
T food() colon chatter  chatter	VJPPPPPP
T food() colon food()  food()	PLOPVPPP
T food() colon food() comma food()	JTNPTPPP
T food() colon food(-  food-)	TKOPQPPP
T food() comma #02  food(-	UJRPPPPP
T food() comma #exact  detail(-	OWKPOPPP
T food() comma #exact  food()	PNRPPPPP
T food() comma #unit  food(-	QTKPPPPP
T food() comma #w0 ^ ^	PPUPKPPP
T food() comma chatter  #w0	NPWPLPPP
T food() comma detail(-  food-)	PTLORPPP
T food() comma food()  #exact	OULPQPPP
T food() comma food()  #unit	PTKPPPPP
T food() comma food()  food()	MRRRNPPP
T food() comma food() ^ ^	ORIPVPPP
T food() comma food() and a	JRUOPPPP
T food() comma food() and food()	KN\\PLPPP
T food() comma food() comma #unit	PRNPPPPP
T food() comma food() comma food()	NKUPSPPP
T food() comma food() with food()	PLMPWPPP
T food() comma food(-  food-)	ORJOVPPP
T food() comma measure  food()	NMSRPPPP
T food() comma unknown1  chatter	SPSNMPPP
T food() line chatter(-  food-)	MQNTPPPP
T food() line figure  chatter	MTOPPPPP
T food() stop chatter  food(-	VKPPPPPP
T food() stop chatter  unknown1	VKPPPPPP
T food() stop detail  a	JVPPPPPP
T food() stop food() ^ ^	VKPPOPPP
T food() stop food(-  food-)	TMOPPPPP
T food() with #02  food()	MRPPQPPP
T food() with #exact  food()	LSOPRPPP
T food() with #unit  food()	HPTPSPPP
T food() with a  chatter	TMPPPPPP
T food() with a  food()	JPUPQPPP
T food() with chatter  chatter	UNPNPPPP
T food() with chatter  food()	JVPPPPPP
T food() with chatter  food1	VKOPPPPP
T food() with chatter  food2	WIPPPPPP
T food() with chatter  unknown2	VJPPPPPP
T food() with chatter and chatter	LTPPPPPP
T food() with detail(-  food-)	LQQPTOPP
T food() with food()  chatter	JQUPPPPP
T food() with food() ^ ^	MTQPNPPP
T food() with food() and food()	JRQQSPPP
T food() with food() comma food()	NQKRTPPP
T food() with food(-  food-)	LPPPUOPP
T food() with measure ^ ^	RTOOLPPP
T food() with unknown2  chatter	TLPPPPPP
T food() with unknown3 ^ ^	PLTPPPPP
T food(-  food-)  #01	QVLPNPPP
T food(-  food-)  #02	NWLPOPPP
T food(-  food-)  #unit	PRQPNPPP
T food(-  food-)  #w1	SJSPPPPP
T food(-  food-)  chatter	VOLPROOO
T food(-  food-)  chatter(-	PTRPKPPP
T food(-  food-)  detail	TMUPJPPP
T food(-  food-)  detail(-	QWPPIPPP
T food(-  food-)  food()	MQXOLOOP
T food(-  food-)  food(-	P[PPHOPP
T food(-  food-)  food2	XGVPLPPP
T food(-  food-)  food3	PWQPIPPP
T food(-  food-)  measure	NTKPTPPP
T food(-  food-)  unknown2	XMRPKPPP
T food(-  food-) and #unit	OMTPPPPP
T food(-  food-) and #w1	KWNPPPPP
T food(-  food-) and a	NPPPSPPP
T food(-  food-) and food()	MKWPRPPP
T food(-  food-) comma detail	NMQOVPPP
T food(-  food-) comma food()	NPRPQPPP
T food(-  food-) comma food(-	RSLPPPPP
T food(-  food-) comma unknown1	WKNPPPPP
T food(-  food-) line food()	PPLPUPPP
T food(-  food-) stop chatter	MSQPPPPP
T food(-  food-) with food()	KRGO^OPP
T food(-  food--  food-)	NRQOROOO
T food(- and food-)  food(-	NRPPPPPP
T food(- and food-)  unknown3	TMPPPPPP
T food(- and food-) ^ ^	QPTPLPPP
T food(- and food-) comma chatter	TLPPPPPP
T food(- and food-) stop chatter	OQPPPPPP
T food-)  #02  food()	PUQPJPPP
T food-)  #exact ^ ^	RTNPLPPP
T food-)  #unit ^ ^	LQPPSPPP
T food-)  chatter  chatter	RJUOQOOO
T food-)  chatter with food()	LOQPVPPP
T food-)  detail  measure	PPSPMPPP
T food-)  detail ^ ^	PNOPTPPP
T food-)  detail(-  food-)	PUQPKPPP
T food-)  energy ^ ^	RMNPTPPP
T food-)  food()  #exact	PUSPIPPP
T food-)  food()  food(-	PUMPNPPP
T food-)  food()  food3	PLOPVPPP
T food-)  food()  unknown3	PLMPVPPP
T food-)  food() ^ ^	OTOPNPPP
T food-)  food() and food()	PNLPVPPP
T food-)  food() line #01	PPUPKPPP
T food-)  food() line food()	PSSPJPPP
T food-)  food(-  food-)	PUNPMPPP
T food-) and food(-  food-)	PMMPWPPP
T food-) comma detail(-  food-)	PPLPTPPP
T food--  food-)  food(-	PUPPKPPP
T food--  food-) ^ ^	OOUOOOOO
T food--  food-) comma food()	SRPPLPPP
T food-- and food-) ^ ^	QRQPLPPP
T food1  chatter  chatter	WNOPLPPP
T food1  chatter  detail()	TMPPNPPP
T food1  chatter ^ ^	TRNPNPPP
T food1  detail  food(-	KVPPPPPP
T food1  detail(-  food-)	ITPPUPOP
T food1  food()  chatter	RLOPSPPP
T food1  food()  detail(-	LVQPMPPP
T food1  food()  food()	KSUPNPPP
T food1  food()  unknown3	VLPOPPPP
T food1  food() and food()	NSPPPPPP
T food1  food(-  food-)	HSRPUPPP
T food1  unknown2  food()	KUPPPPPP
T food1  unknown3  food(-	KUPPPPPP
T food1 ^ ^ ^ ^	PPNPTPOO
T food1 colon food() comma food()	MPPPTPPP
T food1 with detail(-  food-)	IPSPUPPP
T food1 with food()  food()	UPOPLPPP
T food1 with food(-  food-)	UPOPLPPP
T food2  #exact ^ ^	NLSPTPPP
T food2  #w1  energy	KUPPPPPP
T food2  chatter  chatter	RNOPRPPP
T food2  chatter ^ ^	ONVONPPP
T food2  detail with food()	TQOPKPPP
T food2  detail()  chatter	MWOPMPPP
T food2  detail(-  food-)	QNSPOPPP
T food2  food()  chatter	VMOPOOPP
T food2  food()  food()	NRWPKPPP
T food2  food()  food(-	OUPPMPPP
T food2  food()  food2	JWPPOPPP
T food2  food()  measure	KSPPRPPP
T food2  food()  unknown1	QJVPOPPP
T food2  food() and chatter	TLPPPPPP
T food2  food() with aunit	JVPPPPPP
T food2  food() with food()	LTPPPPPP
T food2  food(-  food-)	TMNOSPPP
T food2  food1  chatter	UKPPPPPP
T food2  food2  chatter	SLSPMPPP
T food2  food2  food()	IYNPRPPP
T food2  food2  food2	LTPPPPPP
T food2  food2  food3	JVPPPPPP
T food2  measure  chatter	KVOPPPPP
T food2  measure ^ ^	LSOPSPPP
T food2  unknown1  chatter	VMOPNPPP
T food2  unknown2  chatter	VLPPOPPP
T food2  unknown2  food(-	SMPPPPPP
T food2  unknown2 ^ ^	JUOPRPPP
T food2  unknown3 ^ ^	UPOPLPPP
T food2 and food()  food()	KVOPQPPP
T food2 with aunit  food()	TPPPMPPP
T food2 with chatter  food2	VKPPPPPP
T food2 with food()  food()	OPNPTPPP
T food2 with food() ^ ^	XOQPHPPP
T food2 with food(-  food--	NNUPOPPP
T food3  #02  food()	NNNPVPPP
T food3  #exact  food()	PURPJPPP
T food3  #exact ^ ^	MNQPTPPP
T food3  chatter  #unit	JTRPPPPP
T food3  chatter  chatter	VKQPPPPP
T food3  chatter  food()	HVOPSPPP
T food3  chatter  food(-	UKPPPPPP
T food3  chatter comma food()	WPLPNPPP
T food3  detail  food()	NQNPSPPP
T food3  detail ^ ^	WPKPNPPP
T food3  detail(-  food-)	NTRPMPPP
T food3  energy ^ ^	TLPPPPPP
T food3  food()  chatter	TNRPMPPP
T food3  food()  detail	MRMPTPPP
T food3  food()  food()	JUTPNOPP
T food3  food()  food(-	NUNPQPPP
T food3  food()  food2	SRPPKPPP
T food3  food()  food3	MPXPKPPP
T food3  food()  unknown3	UMRPLPPP
T food3  food() with food()	LPOPUPPP
T food3  food3  food()	LSTPMPPP
T food3  food3  food(-	NUMPPPPP
T food3  food3  food3	VMNPPPPP
T food3  food3 ^ ^	SSQPIPPP
T food3  unknown3  food(-	NTOPOPPP
T food3 and food()  chatter	VJPPPPPP
T food3 and food() ^ ^	KOUPRPPP
T measure  #01  food()	PPPPNNUP
T measure  #03  food(-	LWPPPMPP
T measure  #unit  food()	SPPPOSLP
T measure  #w1 ^ ^	WPOPNOMP
T measure  chatter  #unit	UPPPMPOP
T measure  chatter  chatter	ZLOPPIQO
T measure  chatter  food()	QTPPPMNP
T measure  chatter ^ ^	LQOPPPUP
T measure  chatter(-  food-)	LNPPPVPP
T measure  detail  detail	PPNPNOTP
T measure  detail  food()	OMPPQXMP
T measure  detail  food(-	OOPPPVLP
T measure  detail ^ ^	POMPNPVP
T measure  detail with food()	PPOPPMTP
T measure  detail(-  food-)	LSPPSQMP
T measure  detail(-  food--	ONPPPVOP
T measure  food()  #exact	LVPPPMPP
T measure  food()  chatter	TOOPRONO
T measure  food()  food()	NRPPOTMP
T measure  food()  food2	SRPPTJNP
T measure  food() ^ ^	KQQPR[HO
T measure  food() and #unit	KPPPPUPP
T measure  food() and a	JOPPOXPP
T measure  food() comma food()	VNPPMOPP
T measure  food() stop food()	UPPPPKPP
T measure  food() stop unknown1	TOPPPMPP
T measure  food() with food()	OQPPQPPP
T measure  food(-  food-)	MTNORTLO
T measure  food1  detail(-	LVPPPNPP
T measure  measure  detail(-	NOPPQVLP
T measure  measure  food()	NOPPO\\IP
T measure  measure  food(-	LKPPSYNP
T measure  measure ^ ^	NOMPML[R
T measure  measure comma food()	PTPPPKRP
T measure  measure()  food()	MOPPPZLP
T measure  measure() ^ ^	PPPPMHVV
T measure  milk()  food()	MLPPPXPP
T measure  seller(-  food--	NMPPPUPP
T measure  unknown1  food()	OPPPMMXP
T measure  unknown3  chatter	UPPPPKPP
T measure  unknown3  food()	RUOPSLLP
T measure ^ ^ ^ ^	NOPPQNSQ
T measure and a  food()	OOSPRONP
T measure and food() ^ ^	PPOPOOUO
T measure comma detail(-  food-)	OPPPKPVP
T measure with food() ^ ^	PPQPOMSP
T measure()  detail(-  food-)	OOPPQSPO
T measure()  food() ^ ^	NJPPP[NP
T measure()  food3  food()	OMPPPTPP
T measure() with food() and food()	OSPPSMNP
T measure(-  food-) and a	KTPPQPPP
T milk(-  food-) ^ ^	OVOPMPPP
T seller  #02  food(-	WJPPPOPP
T seller  #unit  detail	RKPPSPPP
T seller  detail(-  food-)	JWPPPPPP
T seller  food()  food()	LUPPPPPP
T seller  food() ^ ^	LQPPSPPP
T seller  food() and a	MSPPPPPP
T seller  food(-  food-)	E\\PPPOPP
T seller  measure  detail(-	VJPPPPPP
T seller(-  detail--  food-)	ULPPPPPP
T seller(-  food--  food-)	NWPOPNOO
T unknown--  food-)  unknown1	VPPPJPPP
T unknown1  #01  food(-	LPPPTPPP
T unknown1  #02  food()	KSPPRPPP
T unknown1  chatter  chatter	UOPPNPPP
T unknown1  food()  chatter	ULPPPPPP
T unknown1  food()  unknown1	TOQPLPPP
T unknown1  food() ^ ^	VPSPJPOP
T unknown1  food(-  food-)	NPOPSPPP
T unknown1  food(-  food--	NPPPRPPP
T unknown1  food2  food()	OQPPPPPP
T unknown1  food2  food(-	JVPPPPPP
T unknown2  chatter  chatter	XMPPMOPP
T unknown2  chatter  food()	UNOPOPPP
T unknown2  figure  food2	LTPPPPPP
T unknown2  food()  #unit	IWPPPPPP
T unknown2  food()  chatter	UMOPPOPP
T unknown2  food()  detail	ITPPSPPP
T unknown2  food()  food(-	KWPPNPPP
T unknown2  food()  food3	JSPPRPPP
T unknown2  food() and food()	JRTPPPPP
T unknown2  food() comma food()	VPPPKPPP
T unknown2  food(-  food-)	ZIOOPOPO
T unknown2  measure ^ ^	LORPTPPP
T unknown2 with food()  food()	UNOPNPPP
T unknown2 with food() comma food()	UOOPMPPP
T unknown3  #02 ^ ^	VOPPKPPP
T unknown3  #03  unknown3	VKPPPPPP
T unknown3  #04 ^ ^	VONPMPPP
T unknown3  #05  unknown3	MTPPPPPP
T unknown3  #exact  food()	UJRPPPPP
T unknown3  #exact ^ ^	NOOPTPPP
T unknown3  #unit  food()	TLOPRPPP
T unknown3  #unit ^ ^	JRQPSPPP
T unknown3  chatter  chatter	ZKOPMOPP
T unknown3  chatter  detail	IUPPSPPP
T unknown3  chatter  food(-	UKPPPPPP
T unknown3  chatter ^ ^	XNNPMPPP
T unknown3  chatter(-  food-)	JWPPOPPP
T unknown3  detail  chatter	SMPPPPPP
T unknown3  detail ^ ^	ROSPLPPP
T unknown3  detail() ^ ^	KSPPSPPP
T unknown3  energy line seller(-	KUPPPPPP
T unknown3  food()  #exact	IXOPPPPP
T unknown3  food()  #unit	IXOPPPPP
T unknown3  food()  #w0	LTPPPPPP
T unknown3  food()  chatter	POOPRPPP
T unknown3  food()  detail	JSNPVPPP
T unknown3  food()  food()	JXQPOPPP
T unknown3  food()  measure	LOOPVPPP
T unknown3  food() ^ ^	POPQQPPP
T unknown3  food() and food()	VQNPKPPP
T unknown3  food() comma food()	TONPOPPP
T unknown3  food() with #01	KUPPPPPP
T unknown3  food(-  food-)	RKRPRPPP
T unknown3  food2  chatter	NRPPPPPP
T unknown3  food2  food()	KWRPLPPP
T unknown3  food3  food()	KURPNPPP
T unknown3  food3 ^ ^	TOQRJPPP
T unknown3  measure  food()	RQOPNPPP
T unknown3  measure ^ ^	HRTPSPPP
T unknown3  unknown1  chatter	SMPPPPPP
T unknown3  unknown2  chatter	ULPPPPPP
T unknown3  unknown2  food()	KVPPPPPP
T unknown3 and food() ^ ^	KNTPSPPP
T unknown3 with detail(-  food-)	WLOPPPPP
T unknown3 with food()  food()	KUPPPPPP
T unknown3 with food() ^ ^	XMOPLPPP
Tand #w0  food() ^ ^	OOMPOXOO
Tand a  chatter  chatter	TPPPPMPP
Tand a  detail(-  food-)	KPPPOVPP
Tand a  food() ^ ^	MPPPOUPP
Tand a  food() comma chatter	LPPPPTPP
Tand a  food() with chatter	UPPPPKPP
Tand a  food(-  food-)	IPPPOYPP
Tand a  food3 ^ ^	LPPPOUPP
Tand a  unknown1  chatter	SPPPPNPP
Tand a  unknown3  chatter	TPPPPLPP
Tand chatter  food() ^ ^	MTQPOPPP
Tand chatter with food() ^ ^	SPNPPPPP
Tand detail  a  food()	VMOPOPPP
Tand detail  food() ^ ^	NSXOIOOO
Tand detail  food() comma measure	KQPPUPPP
Tand detail  food(-  food-)	LYOPLPPP
Tand detail  unknown3 ^ ^	MVOPNPPP
Tand detail with food() ^ ^	VPKPPPPP
Tand detail(-  detail--  food-)	PKOPVPPP
Tand detail(-  food-)  #unit	PWOPKPPP
Tand detail(-  food-)  chatter	PWPPJPPP
Tand detail(-  food-)  food()	P@NPcPPP
Tand detail(-  food-) ^ ^	OVUOHOOP
Tand detail(-  food-) and food()	PWOPIPPP
Tand detail(-  food--  food-)	PTLPQPPP
Tand energy  food() ^ ^	PPPPNVMO
Tand food()  #exact ^ ^	PVPPJPPP
Tand food()  chatter  chatter	M]QPFPPP
Tand food()  chatter  food1	RSOPMPPP
Tand food()  energy ^ ^	OTQPMPPP
Tand food()  food()  #exact	PKPPVPPP
Tand food()  food() ^ ^	PKOPWPPP
Tand food()  food(-  food-)	PHNPZPPP
Tand food()  food2 ^ ^	OPSPNPPP
Tand food()  food3  food()	PMPPTPPP
Tand food()  unknown1  food()	PTQPKPPP
Tand food() and a  food()	PSPPMPPP
Tand food() and food() with food()	PKPPUPPP
Tand food() comma detail ^ ^	PKOPWPPP
Tand food() with a  food()	PLPPUPPP
Tand food() with food() comma #exact	PLPPTPPP
Tand food() with food(-  food-)	PJQPUPPP
Tand food(-  chatter--  food-)	PUOPMPPP
Tand food(-  food-)  chatter	QWQPHPPP
Tand food(-  food-)  food()	PFMP^PPP
Tand food(-  food-)  food(-	PJPPVPPP
Tand food(-  food-) ^ ^	OWRQJOOO
Tand food(-  food-) comma #exact	PKOPUPPP
Tand food(-  food-) comma unknown1	PKOPVPPP
Tand food-)  chatter  seller	PUPPLPPP
Tand food-)  chatter  unknown2	PUPPKPPP
Tand food-)  food(-  food-)	PMOPUPPP
Tand food-) with aunit  food()	PWPPIPPP
Tand food1  food() ^ ^	NVQPLPPP
Tand food3 ^ ^ ^ ^	QNTPOPOP
Tand measure  food() ^ ^	OOQPMVOP
Tand unknown3  food() ^ ^	SLQPPPPP
Tand unknown3 ^ ^ ^ ^	OOUPNPPP
Tcolon #01  food()  detail(-	PPPPSMPP
Tcolon #01  food(-  food-)	SPPPUIPP
Tcolon #02  food(-  food-)	MPPPPVOP
Tcolon #exact  food() comma #exact	PPPPPVKP
Tcolon #exact  food() comma food()	PPPPPSMP
Tcolon detail  food() comma detail	PPMPSPPP
Tcolon detail  food() comma food()	MOVPNPPP
Tcolon detail  food() with food()	UPMPNPPP
Tcolon detail(-  food-) comma food()	PNSPOPPP
Tcolon food()  chatter  food()	UPKPPPPP
Tcolon food() and detail() stop unknown1	PPOPRPPP
Tcolon food() comma food(-  food-)	OPTPMPPP
Tcolon food(-  food-) comma food()	PKXPOPPP
Tcolon food3  food() ^ ^	PPMPTPPP
Tcolon food3 comma food() comma food()	OOVPLPPP
Tcomma #02  chatter  chatter	JPPPPPVP
Tcomma #02  chatter ^ ^	LPPPPNVP
Tcomma #02  food(-  food-)	OOPPOZJP
Tcomma #exact  detail(-  food-)	PPPPPTMP
Tcomma #exact  food() comma food()	PPPPPTMO
Tcomma #exact  food(-  food-)	OPPPPZIO
Tcomma #exact  unknown3 ^ ^	PPPPPULP
Tcomma #exact ^ ^ ^ ^	OOOPOMUR
Tcomma #unit  food() comma food()	PPPPPSNP
Tcomma #unit  food(-  food-)	VOPPPMNP
Tcomma #unit ^ ^ ^ ^	NPOPPMTS
Tcomma #unit comma chatter  chatter	OOPPPNTO
Tcomma #w0  food()  #w0	YPPPPJNP
Tcomma #w0  food() comma food()	NOOPOXMP
Tcomma #w1  food()  #w1	VPPPPJPP
Tcomma #w2  chatter  food()	WPPPPLNP
Tcomma #w2  food(-  food-)	OPPPOTOP
Tcomma a  chatter  measure	MPPPPMWP
Tcomma a  food() and a	KPPPPUPP
Tcomma a  food() and aunit	LPPPPTPP
Tcomma a  unknown3 ^ ^	LPPPOVPP
Tcomma asize  #w1 ^ ^	MPPPPMWP
Tcomma chatter  chatter  chatter	XOPPKPOP
Tcomma chatter  chatter  unknown1	MPTPPPPP
Tcomma chatter  detail ^ ^	HPVPRPPP
Tcomma chatter  detail comma detail	PPMPSPPP
Tcomma chatter  detail with food()	LPVPNPPP
Tcomma chatter  food() ^ ^	QOQPOPPP
Tcomma chatter  food() comma food()	IOUPRPPP
Tcomma chatter  measure ^ ^	YPKPMPPP
Tcomma chatter  unknown1  chatter	UPNPNPPP
Tcomma chatter with food() ^ ^	MPOPUPPP
Tcomma chatter with food() comma food()	NPPPSPPP
Tcomma detail  chatter comma detail	LPMPWPPP
Tcomma detail  detail  chatter	VPMPMPPP
Tcomma detail  detail colon food(-	PPLPUPPP
Tcomma detail  food()  #exact	PUKPPPPP
Tcomma detail  food() ^ ^	PVOPLPPP
Tcomma detail  food() and food()	NQUPLPPP
Tcomma detail  food() comma food(-	LPTPPPPP
Tcomma detail  food() with food()	OOUPMPPP
Tcomma detail  food(-  food-)	VOMPNPPP
Tcomma detail ^ ^ ^ ^	MNRPTPPP
Tcomma detail and detail ^ ^	OPSPOPPP
Tcomma detail and detail() ^ ^	TPMPOPPP
Tcomma detail colon #exact ^ ^	NOVPLPPP
Tcomma detail comma #exact ^ ^	MOOPVPPP
Tcomma detail comma detail ^ ^	OPTOMPPP
Tcomma detail comma detail comma #exact	OPUPLPPP
Tcomma detail comma detail with food()	OPMPTPPP
Tcomma detail comma detail() comma detail	NPKPWPPP
Tcomma detail with #unit  food()	NPTPOPPP
Tcomma detail with chatter ^ ^	PPVPJPPP
Tcomma detail with food() ^ ^	MNQPTPPP
Tcomma detail with food() comma food()	PPMPSPPP
Tcomma detail() with detail(-  food-)	PONPTPPP
Tcomma detail(-  detail--  food-)	PVMPNPPP
Tcomma detail(-  food-)  #exact	PXMPMPPP
Tcomma detail(-  food-)  #w1	PKUPPPPP
Tcomma detail(-  food-)  chatter	OGYPRPPP
Tcomma detail(-  food-)  energy	PUMPOPPP
Tcomma detail(-  food-) and food(-	PSOPPPPP
Tcomma detail(-  food-) comma detail	PGWPRPPP
Tcomma detail(-  food-) comma detail(-	PWKPOPPP
Tcomma detail(-  food-) comma food(-	PXIPPPPP
Tcomma detail(-  food-) comma unknown3	PUMPNPPP
Tcomma detail(-  food-) with food()	SGWPOPPP
Tcomma detail(-  food--  food-)	OZMOLOOO
Tcomma energy  detail(-  food-)	PPPPPTLP
Tcomma energy  food() ^ ^	POPPPVLO
Tcomma energy  food(-  food-)	PPPPPVKP
Tcomma food()  #exact comma #02	PUKPPPPP
Tcomma food()  #exact comma #unit	PTMPPPPP
Tcomma food()  #exact comma aunit	PUKPPPPP
Tcomma food()  #exact comma detail(-	PVLPOPPP
Tcomma food()  #exact comma food(-	PVMPNPPP
Tcomma food()  #exact comma unknown3	PXKPNPPP
Tcomma food()  #unit ^ ^	NXLPNPPP
Tcomma food()  #unit comma #exact	PUMOOPPP
Tcomma food()  #unit comma food()	OXLPMPPP
Tcomma food()  #w1 ^ ^	PKVPPPPP
Tcomma food()  chatter  food(-	VKQPOPPP
Tcomma food()  chatter ^ ^	PRRPLPPP
Tcomma food()  chatter and food1	PONPTPPP
Tcomma food()  chatter with food()	NH_PKPPP
Tcomma food()  chatter with food(-	PNUPMPPP
Tcomma food()  detail ^ ^	OJTPSPPP
Tcomma food()  detail comma detail	PPKPVPPP
Tcomma food()  detail with food()	PH[PMPPP
Tcomma food()  detail(-  food-)	OJWPPPPP
Tcomma food()  energy ^ ^	NUNPOPPP
Tcomma food()  energy comma #exact	PUMPNPPP
Tcomma food()  energy comma food(-	PWLPNPPP
Tcomma food()  food()  detail	PNNPTPPP
Tcomma food()  food()  food()	RMUPNPPP
Tcomma food()  food() and food()	PLTPPPPP
Tcomma food()  unknown2  food()	VKOPPPPP
Tcomma food()  unknown3 ^ ^	SJSPPPPP
Tcomma food() and food()  chatter	RLSPPPPP
Tcomma food() and food()  food1	PMUPNPPP
Tcomma food() and food() ^ ^	NTRPMPPP
Tcomma food() and food() comma #exact	PONPSPPP
Tcomma food() and food() comma detail	ONKPXPPP
Tcomma food() and food() comma detail()	PNNPTPPP
Tcomma food() and food() with food()	PKWPNPPP
Tcomma food() comma #01  food()	PSPPMPPP
Tcomma food() comma #02  food(-	PULPOPPP
Tcomma food() comma #exact  food(-	PWKPOPPP
Tcomma food() comma #exact ^ ^	PJVPPPPP
Tcomma food() comma a  food(-	PSNPOPPP
Tcomma food() comma chatter  chatter	OMXPMPPP
Tcomma food() comma detail comma #exact	PLOPUPPP
Tcomma food() comma detail(-  food-)	PXLPMPPP
Tcomma food() comma food()  food()	PLQPTPPP
Tcomma food() comma food() ^ ^	QVLPNPPP
Tcomma food() comma food(-  food-)	P[KPLPPP
Tcomma food() comma food(-  food--	PTMPOPPP
Tcomma food() with detail(-  food-)	PLVPNPPP
Tcomma food() with food() and food()	UJSPNPPP
Tcomma food() with food() comma food()	PPNPSPPP
Tcomma food() with measure ^ ^	OWJPPPPP
Tcomma food(-  food-)  #exact	P[IPMPPP
Tcomma food(-  food-)  #unit	PXLPMPPP
Tcomma food(-  food-)  #w1	PJVPPPPP
Tcomma food(-  food-)  chatter	SDZPQPPP
Tcomma food(-  food-)  detail	PFWPRPPP
Tcomma food(-  food-)  energy	OZIPOPPP
Tcomma food(-  food-)  food()	SHVPPPPP
Tcomma food(-  food-) and food()	PHXPQPPP
Tcomma food(-  food-) comma #02	PUNPNPPP
Tcomma food(-  food-) comma a	OYJPNPPP
Tcomma food(-  food-) comma detail	PJWPPPPP
Tcomma food(-  food-) comma detail(-	P]HPLPPP
Tcomma food(-  food-) comma food()	PVNPNPPP
Tcomma food(-  food-) comma food(-	O^GPMPPP
Tcomma food(-  food-) comma unknown3	PZIPMPPP
Tcomma food(-  food-) with a	OHYPPPPP
Tcomma food(-  food-) with detail	PKRPSPPP
Tcomma food(-  food-) with food()	PJVPPPPP
Tcomma food(-  food-) with food2	PJQPUPPP
Tcomma food(-  food-) with measure	PWJPPPPP
Tcomma food(-  food--  food-)	OXMPMPPP
Tcomma food(- and food--  food-)	PWMPNPPP
Tcomma food2  #exact comma a	PULPOPPP
Tcomma food2  chatter ^ ^	OOUPNPPP
Tcomma food2  food()  food()	TOKPRPPP
Tcomma food2  food2 ^ ^	TOOPNPPP
Tcomma food2 ^ ^ ^ ^	MNSPSPPP
Tcomma food3  food3  chatter	OONPUPPP
Tcomma food3 ^ ^ ^ ^	NNOPUPPP
Tcomma food3 comma #exact ^ ^	OOLPVPPP
Tcomma measure  chatter ^ ^	LPSPOPSP
Tcomma measure  chatter comma chatter	MPNPOPVP
Tcomma measure  food() ^ ^	QOMPNYNO
Tcomma measure  food() comma food(-	OPMPOWOP
Tcomma measure  food(-  food-)	POMPNXNO
Tcomma measure  food2 ^ ^	MPPPWNOP
Tcomma measure  measure ^ ^	MPOPPMOY
Tcomma measure comma #exact ^ ^	OPQPTONP
Tcomma unknown1  chatter  chatter	VPPPKPPP
Tcomma unknown1  chatter  detail	MPPPTPPP
Tcomma unknown1  food() comma chatter	LPPPTPPP
Tcomma unknown1  unknown1  chatter	TPPPLPPP
Tcomma unknown1  unknown2 ^ ^	UPPPKPPP
Tcomma unknown2  chatter  chatter	SPNPPPPP
Tcomma unknown2  detail ^ ^	JPVPPPPP
Tcomma unknown2  unknown1 ^ ^	VPKPPPPP
Tcomma unknown2  unknown2 ^ ^	JPVPPPPP
Tcomma unknown2  unknown3 ^ ^	VPKPOPPP
Tcomma unknown2 ^ ^ ^ ^	MOUPOPPP
Tcomma unknown3  energy ^ ^	KVOPPPPP
Tcomma unknown3  measure  food()	TONPPPPP
Tcomma unknown3 comma detail(-  food-)	OTNPOPPP
Tcomma unknown3 comma food(-  food-)	NVNPOPPP
Tline #02 stop food()  #exact	UPPPPMOP
Tline food() ^ ^ ^ ^	OSQPOPPP
Tline food() line food(-  food-)	PTNPOPPP
Tline food(-  food-)  #exact	PVMPOPPP
Tline food(-  food-) line food(-	PUMPOPPP
Tline measure  food() ^ ^	NOOPOWNP
Tline measure colon food(-  food-)	UPPPPMOP
Tline unknown3 ^ ^ ^ ^	MUOPOPPP
Tstop #w0  detail  a	OPPPPUMO
Tstop #w1  chatter ^ ^	LPPPPNWP
Tstop a  chatter  food()	LPPPPUOP
Tstop a  food(-  food-)	LPPPPUPP
Tstop detail(-  food-) ^ ^	SSKPOPPP
Tstop energy ^ ^ ^ ^	PPPPPPMT
Tstop food()  food() ^ ^	QQLPSPPP
Tstop food()  food() and a	LVOPOPPP
Tstop food() ^ ^ ^ ^	NSNPRPPP
Tstop food() comma food() comma food()	OMUPPPPP
Tstop food() stop detail(-  food--	OVLPPPPP
Tstop food() stop food(-  food-)	OWLPOPPP
Tstop food(-  food-) ^ ^	OTKPRPPP
Tstop food(-  food-) comma detail(-	PIWPPPPP
Tstop food(-  food-) stop food(-	PUMPOPPP
Twith #03  food() ^ ^	NPOPOTOP
Twith #unit ^ ^ ^ ^	UOPPPQMN
Twith a  food()  food()	QPPPSNPP
Twith a  food()  food1	VPPPOKPP
Twith a  food()  unknown2	WPPPPIPP
Twith a  food() ^ ^	IPPPTUPP
Twith a  food() and food()	LPPPOUPP
Twith a  food() with chatter	VPPPPJPP
Twith a  food() with food()	LPPPRQPP
Twith a  food(-  food-)	RPPPOPPP
Twith a  food2  food()	YPPPPGPP
Twith a  food3  food()	KPPPMXPP
Twith a  unknown1  food()	WPPPPIPP
Twith aunit  a  food()	RPPPPNPP
Twith aunit  chatter  detail	LPPPPUPP
Twith aunit  food() ^ ^	NOPPPTPP
Twith aunit  food() and a	IPPPPWPP
Twith aunit  food(-  food-)	MOOOOWOO
Twith aunit  unknown1 ^ ^	TPPPPLPP
Twith aunit ^ ^ ^ ^	SPPPSMNP
Twith chatter  chatter ^ ^	XOMPMPPP
Twith chatter ^ ^ ^ ^	UMRONPOO
Twith chatter with food() ^ ^	NPNPTPPP
Twith detail  detail  food()	PPLPTPPP
Twith detail  food()  food()	NJ\\PMPPP
Twith detail  food() ^ ^	OQRPOPPP
Twith detail  food() and #02	TQKPPPPP
Twith detail  food() and a	LYMPOPPP
Twith detail  food() and food()	MM[PMPPP
Twith detail  food() comma food()	NKZPNPPP
Twith detail  food() comma measure	OPMPUPPP
Twith detail  food(-  food-)	TOQPNPPP
Twith detail  food2 comma measure	MPPPTPPP
Twith detail(-  food-)  food()	PG\\POPPP
Twith detail(-  food-)  food2	PKUPPPPP
Twith detail(-  food-) and detail	PVLPOPPP
Twith detail(-  food-) and food(-	PYHPPPPP
Twith detail(-  food-) comma #exact	PMMPVPPP
Twith detail(-  food-) comma chatter	PXKPOPPP
Twith detail(-  food-) comma detail	POLPUPPP
Twith detail(-  food-) comma food()	PKYPNOPP
Twith detail(-  food-) comma unknown1	PUKPPPPP
Twith detail(-  food-) with a	PLUPOPPP
Twith detail(-  food--  food-)	PVLPOPPP
Twith food()  #exact ^ ^	PLWPMPPP
Twith food()  chatter  a	OOUPMPPP
Twith food()  chatter  chatter	NYIPPPPP
Twith food()  chatter  food(-	QPKPTPPP
Twith food()  chatter  unknown1	TSKPOPPP
Twith food()  chatter(-  food-)	PULPPPPP
Twith food()  food()  food()	NCaPOPPP
Twith food()  food()  food(-	PJXPOPPP
Twith food()  food()  food3	PJVPPPPP
Twith food()  food()  unknown1	PKWPNPPP
Twith food()  food() ^ ^	LWNPPPPP
Twith food()  food() and a	OULPPPPP
Twith food()  food() and aunit	PWJPPPPP
Twith food()  food() and food()	OLXPNPPP
Twith food()  food() comma #exact	PJPPWPPP
Twith food()  food() with unknown3	PWJPPPPP
Twith food()  food1 ^ ^	XJOPNPPP
Twith food()  food2 ^ ^	TPNPNPPP
Twith food()  measure ^ ^	TRLPOPPP
Twith food()  unknown2 ^ ^	XNKPOPPP
Twith food()  unknown3  food()	PLTPPPPP
Twith food() and #02  food()	OXJPOPPP
Twith food() and a  detail(-	PWKPNPPP
Twith food() and a  food()	OVMPNPPP
Twith food() and a  food(-	PXIPOPPP
Twith food() and asize  food()	PRNPPPPP
Twith food() and aunit  food(-	PVKPPPPP
Twith food() and chatter  chatter	VPLPOPPP
Twith food() and chatter(-  food--	PTLPPPPP
Twith food() and food()  detail	PHXPOPPP
Twith food() and food()  food1	PLUPPPPP
Twith food() and food() ^ ^	OWNOMOOP
Twith food() and food() comma #01	PJVPPPPP
Twith food() and food() comma #exact	PHWPRPPP
Twith food() and food() comma chatter	OMUPPPPP
Twith food() and food() comma detail	POLPVPPP
Twith food() and food() comma food()	OKWPOPPP
Twith food() and food() with a	PLUPPPPP
Twith food() and food() with chatter	OJXPPPPP
Twith food() and food() with food()	PIVPRPPP
Twith food() and food(-  food-)	OXKPNPPP
Twith food() and food2 ^ ^	UKRPOPPP
Twith food() and food3 ^ ^	YHPPOPPP
Twith food() and measure() ^ ^	PWJPPPPP
Twith food() and unknown3 ^ ^	VMMPPPPP
Twith food() comma #exact ^ ^	PLHP\\PPP
Twith food() comma #unit ^ ^	PMVPMPPP
Twith food() comma chatter  chatter	OTIOUOPP
Twith food() comma detail  chatter	PPMPSPPP
Twith food() comma detail ^ ^	OLKPZPPP
Twith food() comma food()  food()	PNUPNPPP
Twith food() comma food() and #exact	PLTPOPPP
Twith food() comma food() and food()	OJ^PKOPP
Twith food() comma food() and food(-	PNUPMPPP
Twith food() comma food() comma food()	PLTPQPPP
Twith food() comma food(-  food-)	PMWPMPPP
Twith food() comma unknown1  food()	PTJPRPPP
Twith food() comma unknown3 and food()	PKVPOPPP
Twith food() with food() ^ ^	PQJPVPPP
Twith food() with food(-  food-)	PULPOPPP
Twith food(-  food-)  #exact	PTOPNPPP
Twith food(-  food-)  detail	PKYPNPPP
Twith food(-  food-)  food()	PF[PPPPP
Twith food(-  food-)  food(-	PKUPPPPP
Twith food(-  food-) and #w0	PVKPPPPP
Twith food(-  food-) and a	OXLPMPPP
Twith food(-  food-) and detail(-	PSOPNPPP
Twith food(-  food-) and food()	PNWOMOPP
Twith food(-  food-) and food(-	PVMPNPPP
Twith food(-  food-) comma #exact	PKNPWPPP
Twith food(-  food-) comma detail	PJQPUPPP
Twith food(-  food-) comma food()	PE\\PPPPP
Twith food(-  food-) with measure	PTLPPPPP
Twith food(-  food--  food-)	OVNPOPPP
Twith food(-  food-- and food-)	SKRPPPPP
Twith food-)  #exact  food(-	PNOPSPPP
Twith food-)  #exact ^ ^	PMOPTPPP
Twith food-)  detail ^ ^	PSSPJPPP
Twith food-) and food() ^ ^	PWQPIPPP
Twith food-) and food(-  food-)	PTMPOPPP
Twith food-) comma food(-  food-)	POKPWPPP
Twith food-) with aunit  food()	OPVPKPPP
Twith food--  food-- and detail--	PUPPLPPP
Twith food-- and food-)  #exact	PKPPUPPP
Twith food2  chatter  chatter	RTLOPPPO
Twith food2  food()  food()	PMWPMPPP
Twith food2  food() ^ ^	IQXPOPPP
Twith food2  food() comma #exact	PMOPUPPP
Twith food2 with chatter  food()	PPVPKPPP
Twith food3  chatter ^ ^	TOMPPPPP
Twith food3  food() ^ ^	NYKPPPPP
Twith food3  unknown2 ^ ^	TOMPPPPP
Twith food3 and food(-  food-)	NKXPOPPP
Twith food3 comma food(-  food-)	NNUPOPPP
Twith measure  food()  food()	MOVPPOPP
Twith measure  food() ^ ^	LOSPOVOO
Twith measure  food() comma detail	OPOPTOPP
Twith measure ^ ^ ^ ^	ZOOONOMO
Twith measure and detail colon detail	OPMPUOPP
Twith unknown1  chatter  food()	MPPPTPPP
Twith unknown1 ^ ^ ^ ^	UNOPOPOP
Twith unknown2 ^ ^ ^ ^	TNNOQPOO
Twith unknown3  food() ^ ^	JURPPPPP
Twith unknown3 and food() ^ ^	JQWPOPPP
U #0.02  star	WPPPOKPP
U #0/00  day	TNPPPNPP
U #0/00  full	OSTPOMNP
U #0/00 ^ ^	NOOOPOTS
U #01  boiled	PPPPPSMP
U #01  chicken	NPPPPVLP
U #01  cob	PPPPPKUP
U #01  donne	LPPPPNVP
U #01  go	OPPPPULP
U #01  olive	PPPPPLTP
U #01  roll	PPPPPHYP
U #01  roti	PPPPPULP
U #01  samosa	PPPPPTLP
U #01 colon #01	UPPPPMNP
U #01 colon #exactoz	MOPPPUOP
U #01 colon figure	TPPPPPLP
U #01 stop chicken	SPPPPNPP
U #01size ^ ^	OPPPPOSP
U #02  apricot	PPPPPTLP
U #02  banana	TPPPPKQP
U #02  boiled	NPPPPTNP
U #02  carrot	OPPPPULP
U #02  chapati	OPPPOXJP
U #02  cheese	OXPPPJPP
U #02  chutney	PPPPPLTP
U #02  crab	PPPPPUKP
U #02  d	QPPPTLPP
U #02  egg	LXPPONOP
U #02  euro	XPPPPKMP
U #02  figure	LPPPOPVP
U #02  for	VPPPOMNP
U #02  fried	PPPPPUKP
U #02  good	JPPPPVPP
U #02  h	UPPPPKPP
U #02  his	LPPPPUPP
U #02  hrs	TPPPOOMP
U #02  ingredient	PXPPPHPP
U #02  kueh	OPPPPVLP
U #02  more	UPPPPJQP
U #02  nut	SPPPTKOP
U #02  orange	PPPPPLUP
U #02  p	TPPPPLPP
U #02  pav	PPPPPVJP
U #02  pine	PUPPPKPP
U #02  puri	PPPPPTLP
U #02  rasher	PPPPPJWP
U #02  roll	PPPPPJVP
U #02  roti	OPPPOYIP
U #02  rotli	PPPPOVLP
U #02  salmon	OPPPOUOP
U #02  sausage	NPPPPWLP
U #02  seed	PPPPPLTP
U #02  spicy	PPPPVRHP
U #02  star	UPPPPOLP
U #02  stop	UPPPPNNP
U #02  sugar	PPPPPSNP
U #02  teh	PPPPPMSP
U #02  tuna	LPPPPUPP
U #02  walnut	OPPPPUMP
U #02  white	LPPPPUPP
U #02 colon #04	TOPPPMPP
U #03  dpo	VPPPOMNP
U #03  gum	PWPPPIPP
U #03  gyoza	PPPPPRNP
U #03  his	LOPPPTPP
U #03  hrs	VPPPPOKP
U #03  popcorn	TPPPPLPP
U #03  soaked	MPPPPTOP
U #03  wing	PPPPPLTP
U #03 colon #04	UPPPONNP
U #04  almond	NOPPPSPP
U #04  bean	NVPPPLPP
U #04  cha	KTPPSOOP
U #04  crayfish	MOPPPTPP
U #04  degree	UNPPPMPP
U #04  grain	LVPPQNPP
U #04  h	VOPPPLPP
U #04  length	UNPPPLPP
U #04  nt	TNPPPOPP
U #04  sugar	MPUPOOPP
U #04  tea	MWPPPLPP
U #04  wholemeal	NPOPUOOP
U #04 colon #0000	TPPPPOOP
U #05  degree	IUUPNOOP
U #05  ish	LOOPPPSS
U #05  kcl	JPPPPPST
U #05  p	SOPPPPPP
U #05  rice	NPPPNPTP
U #05  sec	TOOPOOPP
U #exact  #01	PPPPPMSP
U #exact  #02	PPPPPMTP
U #exact  chicken	OPPPPWKP
U #exact  cooked	LPPPPNTS
U #exact  down	VPPPPLNP
U #exact  dry	MPPPPKYP
U #exact  each	OPPPPIYP
U #exact  egg	TPPPPKRP
U #exact  for	LPPPPTPP
U #exact  hummus	OPPPPTMP
U #exact  onion	PPPPPORP
U #exact  protein	]PPPUHFP
U #exact  raw	JPPPOSUO
U #exact  rice	SPPPPRKP
U #exact  roasted	NPPPPSPP
U #exact  salmon	OPPPPUMP
U #exact  serving	MPPPPTPP
U #exact  sugar	WPPPRKMP
U #exact  thi	TPPPPLPP
U #exact  total	OPPPPPLU
U #exact  tuna	SPPPPKRP
U #exact  watermelon	MPPPPSPP
U #unit  #01	PPPPPKUP
U #unit  #03	RSPPPKPP
U #unit  #exactg	POOPOLWP
U #unit  altogether	NPPPPNOV
U #unit  at	QSOPOLSO
U #unit  baguette	PPPPPSMP
U #unit  boiled	PPPPPLUP
U #unit  brown	PPOPPVKP
U #unit  combo	POPPTPMP
U #unit  corn	PPPPPWIP
U #unit  egg	PPPPPVJP
U #unit  extra	PPSPPPMP
U #unit  iced	PSUPPJOP
U #unit  it	PPPPPNRP
U #unit  no	PPSPPKSP
U #unit  rice	PPPPPWKP
U #unit  sea	PXPPPHPP
U #unit  yogurt	PPPPPLTP
U #unit  \u4eba	VPPPPPJP
U #unit ^ ^	QOPONNRS
U #w0  avocado	OPPPOUNP
U #w0  banana	NPOPPWMP
U #w0  bill	ONPPPTPO
U #w0  cucumber	PPOPPKVP
U #w0  egg	NPMPPVOP
U #w0  filter	OUPPPLPP
U #w0  full	RSPPPKPP
U #w0  hour	VOPPPJPP
U #w0  it	LPOPPOVP
U #w0  lemonade	VPNPPLPP
U #w0  masak	PPPPUMNP
U #w0  milk	VPNPPMOP
U #w0  moon	OSPPTLOO
U #w0  nacho	OPPPPTMP
U #w0  past	TOPPPLPP
U #w0  price	VPOPPPKP
U #w0  rice	NQZPPOJO
U #w0  strength	OVSPPJNP
U #w0  time	UPPPPMNP
U #w0  were	UPOPOONP
U #w1  at	MPPPPPTP
U #w1  energy	LPPPTMSP
U #w1  i	QPPPPOPP
U #w1  more	UPPPPKPP
U #w1  steamed	NPPPPTNP
U #w2  cheese	PXPPPIPP
U #w2  colour	OVPPPJPP
U #w2  egg	MVPPNQOP
U #w2  energy	NMPPPMPY
U #w2  fresh	OWPPPJPP
U #w2  god	PTPPPLPP
U #w2  milk	PXPPOJPP
U #w2  pea	ZOPPPGPP
U #w2  \u5206	PPWPNNNP
U #w2 comma no	TPPPPNMP
U #w3  #w4	WOPPNMOP
U #w3  past	UOPPONOP
U #w3  saltine	MPPPPUOP
U #w3  vegetable	PSPPRLOP
U #w4  almond	PMPPPTPP
U a  after	LPPPPPTP
U a  alien	KPPPUPPP
U a  banana	KPPPPVPP
U a  biscuit	MPPPPSPP
U a  boiled	MPPPNVPP
U a  burrito	UPPPPKPP
U a  cappuccino	LPPPPUPP
U a  chocolate	WPPPPIPP
U a  cooky	QPPPPPOP
U a  decadent	LPPPPTPP
U a  deep	JPPPPVPP
U a  digestive	LPPPPUOP
U a  egg	KPPPNWPP
U a  fluffy	JPPPPVPP
U a  go	MPPPTPOP
U a  hard	VPPPPJPP
U a  kitkat	LPPPPTPP
U a  latte	UPPPNNOP
U a  lemon	TPPPPLPP
U a  light	VPPPPKPP
U a  margarita	LPPPPUPP
U a  medjool	LPPPPTPP
U a  muffin	UPPPPKPP
U a  normal	LPPPPPTP
U a  orange	KPPPPVPP
U a  quick	UPPPPKPP
U a  raspberry	VPPPPKPP
U a  samosa	LPPPPTPP
U a  sandwich	MPPPPSPP
U a  single	HPPPPXPP
U a  snack	VPPPPJPP
U a  steaming	KPPPPUPP
U a  stroopwafel	KPPPPUPP
U a  toasty	MPPPPSPP
U a  towering	KPPPPUPP
U a  trifle	YPPPPGPP
U a  warm	KPPPPUPP
U a  yogurt	IPPPPXPP
U asize  bowl	PPPPPKVP
U asize  treat	TPPPPMPP
U aunit  cake	YPPPPHPP
U aunit  chocolate	MPPPPTPP
U aunit  vegetable	RTPPPKPP
U aunit  worm	SPPPPMPP
U aunit ^ ^	PPPPPMQS
U chatter  #02	RMPPRPPP
U chatter  #04	MUPPOPPP
U chatter  #exactg	UPOOMPPP
U chatter  #exactml	HPRPVPPP
U chatter  a	UMPPOPPP
U chatter  apple	VMPPNPPP
U chatter  baby	WKOPOPPP
U chatter  bagel	LUPPPPPP
U chatter  baked	MTPPPPPP
U chatter  benne	MTPPPPPP
U chatter  bowl	VKPPPPPP
U chatter  butter	MVPPNPPP
U chatter  cart	SNPPOPPP
U chatter  cheese	MRQPPPPP
U chatter  cherry	TOPPMPPP
U chatter  chili	LNVPPPPP
U chatter  cig	JVPPPPPP
U chatter  cooked	XMOPMPPP
U chatter  creme	KUPPPPPP
U chatter  dinner	SSPPKPPP
U chatter  dulce	JVPPPPPP
U chatter  energy	TMPPQPPP
U chatter  fat	IPOUSPPP
U chatter  figure	SNRPMPPP
U chatter  fryer	MTPPOPPP
U chatter  go	MOPPTPPP
U chatter  iced	KUPPPPPP
U chatter  island	JWPPPPPP
U chatter  isnt	IWPPPPPP
U chatter  latte	MPOPTPPP
U chatter  lowsugar	OPTPMPPP
U chatter  masala	LTPPPPPP
U chatter  melissa	MPPPSPPP
U chatter  mom	LPSPQPPP
U chatter  muffin	HVPPQPPP
U chatter  my	SOPPNPPP
U chatter  nonfat	IRPPUPPP
U chatter  origin	ITPPSPPP
U chatter  pot	KRPPSPPP
U chatter  prep	UPPPKPPP
U chatter  president	HXPPPPPP
U chatter  quesadilla	KTPPQPPP
U chatter  rava	LTPPPPPP
U chatter  ring	KUPPPPPP
U chatter  roll	HTPPUPPP
U chatter  roti	LUPPPPPP
U chatter  sake	TLPPPPPP
U chatter  scoop	PSPPMPPP
U chatter  special	ITPPSPPP
U chatter  style	NPUPNPPP
U chatter  suam	LUPPOPPP
U chatter  tea	TLPPQPPP
U chatter  thali	LTPPPPPP
U chatter  to	MUPPOPPP
U chatter  tortellini	LPPPUPPP
U chatter  town	HXPPPPPP
U chatter  trimming	LPVPNPPP
U chatter  vegetable	LVPPNPPP
U chatter  wall	LPPPTPPP
U chatter and a	LPPPVPPP
U chatter and tomato	MPPPSPPP
U chatter comma #exactg	ISPPTPPP
U chatter with chocolate	TPPPLPPP
U chatter(-  bagel	ONQPSPPP
U chatter(-  bar	MWPPMPPP
U chatter(-  bean	PLUPPPPP
U chatter(-  box	XKNPNPPP
U chatter(-  breakfast	SMPPPPPP
U chatter(-  con	PTPPMPPP
U chatter(-  cream	MNTRPPOP
U chatter(-  lunch	XJOPOPPP
U chatter(-  pea	NVNPPOPP
U chatter(-  prep	ULPPPPPP
U chatter(-  roasted	JVPPPPPP
U chatter(-  roll	LYKPPPPP
U detail  #04	XIPPOPPP
U detail  #exactg	TG[PKPPP
U detail  #unitcup	LOTPQPPP
U detail  a	UKPPPPPP
U detail  almond	JVQPPPPP
U detail  at	NMUPQPPP
U detail  avocado	TNOPOPPP
U detail  bagel	MOSPQPPP
U detail  baked	UKPPPPPP
U detail  banana	RLRPPPPP
U detail  battery	UKPPPPPP
U detail  beef	MSJPVPPP
U detail  black	MSNPRPPP
U detail  boiled	IURPOPPP
U detail  bread	QSMPOPPP
U detail  buffet	KUPPPPPP
U detail  bun	KMXPPPPP
U detail  buttermilk	RNPPPPPP
U detail  cappuccino	UKPPPPPP
U detail  caramel	ONNPVPPP
U detail  carrot	RKTPPPPP
U detail  chapati	VJPPPPPP
U detail  cheddar	JTOPSPPP
U detail  cheese	LSTPMPPP
U detail  chicken	RPKPTPPP
U detail  chocolate	MRLPUPPP
U detail  cucumber	QTLPOPPP
U detail  curry	KUPPPPPP
U detail  daikon	PTOPMPPP
U detail  dinner	VKPPOPPP
U detail  double	NPMPUPPP
U detail  edamame	MTPPPPPP
U detail  energy	VJPPPPPP
U detail  fig	KVPPPPPP
U detail  figure	XNOPKPPP
U detail  fresh	YGPPPPPP
U detail  from	]NNPHPPP
U detail  gazpacho	ULPPPPPP
U detail  grilled	SMPPPPPP
U detail  guacamole	TLPPPPPP
U detail  gum	JVPPPPPP
U detail  herring	VNMPOPPP
U detail  hot	MOSPQPPP
U detail  ice	OOUPMPPP
U detail  idli	WJPPPPPP
U detail  into	UPNPMPPP
U detail  jambalaya	TLPPPPPP
U detail  juice	LPTPOPPP
U detail  large	NOSTLPPP
U detail  lunch	TMOPPPPP
U detail  mango	ONTPOPPP
U detail  margarita	VMPPMPPP
U detail  meal	LSNPSPPP
U detail  meat	SLOPSPPP
U detail  milk	LRRPPPPP
U detail  muesli	LUPPPPPP
U detail  mushroom	KTPPQPPP
U detail  oat	IXOPPPPP
U detail  oatmeal	MSOPQPPP
U detail  off	WJPPOPPP
U detail  onion	PVLPOPPP
U detail  out	UOLPPPPP
U detail  pav	TMPPPPPP
U detail  peanut	MSOPPPPP
U detail  popcorn	NKUPRPPP
U detail  pork	KQQPTPPP
U detail  potato	WIPPQPPP
U detail  protein	KSRPOPPP
U detail  raisin	IWPPPPPP
U detail  range	KUPPPPPP
U detail  raspberry	PNLPWPPP
U detail  red	LVOPPPPP
U detail  restaurant	TPMPPPPP
U detail  rice	RQMPOPPP
U detail  romcom	WIPPPPPP
U detail  sambar	TNOPOPPP
U detail  sandwich	QMKPXPPP
U detail  shell	LTPPPPPP
U detail  shrimp	LWOPOPPP
U detail  skin	LUPPPPPP
U detail  soba	NUMPPPPP
U detail  strawberry	KSMPTPPP
U detail  sugar	TMRPNPPP
U detail  sweet	OWPPKPPP
U detail  taco	JURPNPPP
U detail  tea	MXOPLPPP
U detail  toast	JWPPPPPP
U detail  tomato	KVQPOPPP
U detail  turkey	OTLPRPPP
U detail  up	YMKPOPPP
U detail  water	LSRPPPPP
U detail  watermelon	UJQPPPPP
U detail  weight	JNYPOPPP
U detail  white	LPSPRPPP
U detail  whole	MOPPUPPP
U detail  wholemeal	WLMPPPPP
U detail  without	OOTPOPPP
U detail  wrap	PONPTPPP
U detail  zero	OPLPUPPP
U detail  \u6d77\u5e26\u4e1d	NVNPNPPP
U detail  \u83dc	OUMPOPPP
U detail  \u8c46\u6d46	OVLPPPPP
U detail  \u9505\u8d34	KUPPPPPP
U detail with #unittablespoon	VPMPNPPP
U detail with a	KPSPRPPP
U detail with aloe	LPVPNPPP
U detail with aunithandful	NPVPLPPP
U detail with bacon	SPMPPPPP
U detail with extra	JPUQPPPP
U detail with panko	TPOPMPPP
U detail with syrup	TPOPNPPP
U detail()  cherry	JVPPPPPP
U detail()  dry	QOPPPPPP
U detail()  iced	KUQPNPPP
U detail()  vegetable	PMOPTPPP
U detail() ^ ^	OTMOTPOO
U detail(-  almond	POSPNPPP
U detail(-  bar	SQKPRPPP
U detail(-  chicken	SKOPUPPP
U detail(-  chutney	PMVPMPPP
U detail(-  date	PMOPTPPP
U detail(-  dinner	VJPPPPPP
U detail(-  egg	PUPOMOOO
U detail(-  espresso	PLTPPPPP
U detail(-  leicester	PLUPOPPP
U detail(-  milk	PQRPNPPP
U detail(-  milo	PUOPKPPP
U detail(-  noodle	TINRSPPP
U detail(-  oat	QJOPWPPP
U detail(-  pepper	NVRPJPPP
U detail(-  red	PLTPQPPP
U detail(-  roasted	PTMPPPPP
U detail(-  salmon	RSKPPPPP
U detail(-  syrup	OQTPMPPP
U detail(-  wine	OTPPMPPP
U detail(- and sour	LVPPMPPP
U energy  #exactg	NOPPPMPV
U energy  browny	PPPPUOKP
U energy  burned	UPPPPLPO
U energy  left	WPPPPNPK
U energy  lunch	NPPPPOPT
U energy  pack	PPPPPUMO
U energy  ready	OPPPPVNM
U energy  worth	OPPPPWPK
U energy  yogurt	OPPPPUPL
U energy ^ ^	OOOPOORT
U energy with label	PPPPPPMT
U figure  am	VLPPOPPP
U figure  day	GSPPVPPP
U figure  figure	TMPPPPPP
U figure  hour	LWPPNPPP
U figure  inch	HVPPRPPP
U figure  layer	EWPPTPPP
U figure  minute	JTPPSPPP
U figure  pm	YJPPNPPP
U food()  #01	LXPPMPPP
U food()  #02	KWOPPPPP
U food()  #03	LVOPOPPP
U food()  #exactg	JTPPSPOP
U food()  #exactoz	NLRPTPPP
U food()  #unitbottle	PJOPWPPP
U food()  #unitbowl	OUNPNPPP
U food()  #unitcan	PRSPLPPP
U food()  #unitglass	MTPPPPPP
U food()  #unititem	LXMPOPPP
U food()  #unitpiece	OQKPUPPP
U food()  #unitplate	MLTPTPPP
U food()  #unittablespoon	OUQPLPPP
U food()  #unitteaspoon	OZMPKPPP
U food()  #w0half	LSRPPPPP
U food()  #w1	MNRPTPPP
U food()  #x2	LSOPSPPP
U food()  after	OTMPQPPP
U food()  aioli	PUMPNPPP
U food()  almond	OOLPVPPP
U food()  also	JVPPPPPP
U food()  as	IWQPPPPP
U food()  at	NULNTPPP
U food()  avocado	NVPPLPPP
U food()  baby	PTPPLPPP
U food()  bacon	URNPJPPP
U food()  bagel	PJOPWPPP
U food()  baguette	PJOPWPPP
U food()  balsamic	PTPPLPPP
U food()  banana	MSQPOPPP
U food()  bar	QNMPUPPP
U food()  barley	LRTPNPPP
U food()  base	KNWPPPPP
U food()  basil	PJPPWPPP
U food()  bc	LRPRPPPP
U food()  bean	TSMPMPPP
U food()  beansprout	PSMPPPPP
U food()  because	LROSPPPP
U food()  beef	NKTPRPPP
U food()  before	KVPPPPPP
U food()  between	NLUPQPPP
U food()  black	OWQPJPPP
U food()  blackberry	PUOPMPPP
U food()  blonde	SMPPPPPP
U food()  boiled	PWNPKPPP
U food()  bok	PSPPMPPP
U food()  bottle	RPTPKPPP
U food()  bowl	SJOPTPPP
U food()  box	SIOPUPPP
U food()  break	UKPPPPPP
U food()  brew	POLPUPPP
U food()  brioch	RMOPSPPP
U food()  broccoli	PUNPMPPP
U food()  broccolini	PSPPNPPP
U food()  broth	ONUPMPPP
U food()  brought	VJPPPPPP
U food()  browny	RMLPTPPP
U food()  bulked	MSPPPPPP
U food()  bun	OJPPWPPP
U food()  burger	PJNPXPPP
U food()  butter	VQNPLPPP
U food()  cardigan	TLPPPPPP
U food()  carrot	NTRPMPPP
U food()  cart	ULOPPPPP
U food()  casserole	PLOPUPPP
U food()  chart	TLPPPPPP
U food()  cheddar	MOUPNPPP
U food()  cheesecake	SKMPUPPP
U food()  chicken	OMRPSOPP
U food()  chili	PRTPJPPP
U food()  chocolate	PNTPNPPP
U food()  chutney	PTOPNPPP
U food()  cocoa	PMWPLPPP
U food()  combo	JVPPPPPP
U food()  cooked	TKOPQPPP
U food()  corn	NSPPOPPP
U food()  counter	VJPPPPPP
U food()  cracker	OUNPNPPP
U food()  cranberry	PMWPLPPP
U food()  creme	PLPPTPPP
U food()  crumble	RLMPUPPP
U food()  crush	SMSPMPPP
U food()  cucumber	MWOPMPPP
U food()  curry	MQMPTPPP
U food()  dal	MOUPOPPP
U food()  day	TLQPOPPP
U food()  dressed	SMPPPPPP
U food()  edamame	SRSPHPPP
U food()  egg	OOUPNPPP
U food()  english	PTPPLPPP
U food()  feta	MMRPUPPP
U food()  filled	KWOPPPPP
U food()  fillet	MSPPPPPP
U food()  fishcake	TKOPSPPP
U food()  flatmate	VJPPPPPP
U food()  flavored	NN[PIPPP
U food()  freezing	TLPPPPPP
U food()  french	UKPPPPPP
U food()  full	KUPPPPPP
U food()  garlic	PWMPMPPP
U food()  girl	VKPPPPPP
U food()  glazed	ONMPVPPP
U food()  gnocchi	MPPPSPPP
U food()  gomen	PVQPHPPP
U food()  granola	RQQPKPPP
U food()  grape	PTQPKPPP
U food()  grated	PUNPMPPP
U food()  gravy	OTQPLPPP
U food()  green	QSLPPPPP
U food()  had	LVPPOPPP
U food()  ham	OJVPQPPP
U food()  handful	PROPOPPP
U food()  honey	PWOPKPPP
U food()  hummus	PXLPLPPP
U food()  ice	POMPTPPP
U food()  iced	MNLRWPPP
U food()  infused	MSPPPPPP
U food()  inside	NNNRTPPP
U food()  jam	STKPNPPP
U food()  kimbap	WIPPPPPP
U food()  kimchi	PVMPMPPP
U food()  kinako	PUMPNPPP
U food()  kind	RNSPNPPP
U food()  kiwi	MVPPMPPP
U food()  la	UKPPPPPP
U food()  late	KTSPNPPP
U food()  lettuce	NRSPLPPP
U food()  level	TLSPMPPP
U food()  like	MVNPPPPP
U food()  lowsugar	PUMPOPPP
U food()  makeup	TLPPPPPP
U food()  mash	PUOPMPPP
U food()  mein	WIPPPPPP
U food()  milk	SNRPMPPP
U food()  mini	PNMPVPPP
U food()  msw	TMPPPPPP
U food()  mushroom	OOTPNPPP
U food()  mustard	PSPPMPPP
U food()  nasi	PMLPWPPP
U food()  needed	UKPPPPPP
U food()  new	OWNPLPPP
U food()  night	XIPPOPPP
U food()  no	LQOTQPPP
U food()  nori	POUPKPPP
U food()  not	TNMORPPP
U food()  oatmeal	PKNPWPPP
U food()  off	JVPPQPPP
U food()  olive	QXPPFPPP
U food()  only	LOUPPPPP
U food()  oolong	OVKPPPPP
U food()  over	LRQPQPPP
U food()  packet	IRSSPPPP
U food()  panini	PLMPWPPP
U food()  pasta	PJMPYPPP
U food()  pea	PVMPMPPP
U food()  pear	NRLPTPPP
U food()  pecan	PSSPKPPP
U food()  pepper	PNVPMPPP
U food()  pickle	PULPOPPP
U food()  pickled	PUPPKPPP
U food()  pineapple	POWPKPPP
U food()  piped	KUPPPPPP
U food()  pita	PWOPKPPP
U food()  pizza	QLOPUPPP
U food()  point	WKOPOPPP
U food()  pork	LPUPOPPP
U food()  posture	UKPPPPPP
U food()  potato	PUPPKPPP
U food()  pox	UKPPPPPP
U food()  protein	NKNPYPPP
U food()  provolone	MQUPLPPP
U food()  quich	SLOPRPPP
U food()  red	PTNPOPPP
U food()  rigatoni	PKOPUPPP
U food()  risotto	LSNPTPPP
U food()  run	VJPPPPPP
U food()  rye	PSRPJPPP
U food()  salad	ONMPVPPP
U food()  salmon	SIRPQPPP
U food()  salsa	PUNPMPPP
U food()  sandwich	KKNP]PPP
U food()  satsuma	PTOPMPPP
U food()  sauce	PPIPWPPP
U food()  sausage	SLOPRPPP
U food()  scented	TLPPPPPP
U food()  scone	KUPPPPPP
U food()  set	SKPPRPPP
U food()  shaped	XKLPQPPP
U food()  shell	LOUPPPPP
U food()  shop	ZOLPLPPP
U food()  shredded	PTPPLPPP
U food()  sized	WIPPPPPP
U food()  slice	OQSPNPPP
U food()  smoothy	NNMPWPPP
U food()  some	XNKOOPPP
U food()  soup	OKQPVPPP
U food()  spaghetti	PNMPUPPP
U food()  spice	WIPPPPPP
U food()  squash	PPTPMPPP
U food()  steak	MMWPOPPP
U food()  stirfry	PKMPXPPP
U food()  sub	PINPYPPP
U food()  sugar	VLTPJPPP
U food()  swiss	PTQPLPPP
U food()  tagliatelle	PJPPVPPP
U food()  tahini	SUKPMPPP
U food()  tataki	NUMPPPPP
U food()  tea	LNPPVPPP
U food()  toast	OJPPXPPP
U food()  toasty	NLNPXPPP
U food()  today	PLPTQPPP
U food()  tofu	PMUPNPPP
U food()  tuna	OMSPPPPP
U food()  up	TLPPPPPP
U food()  vanilla	NQMPTPPP
U food()  vegetable	TPQPLPPP
U food()  vermicelli	PPKPUPPP
U food()  vibe	PMWPMPPP
U food()  vodka	PMMPVPPP
U food()  wafer	ORSPMPPP
U food()  water	XLNPNPPP
U food()  wheat	KRTPPPPP
U food()  which	KUPPPPPP
U food()  while	FZPPQPPP
U food()  white	PPPPQPPP
U food()  wrap	OILP\\PPP
U food()  yakult	PUMPNPPP
U food()  yogurt	PTJPRPPP
U food()  \u5269	WMLPPPPP
U food()  \u540e	UKPPPPPP
U food()  \u867e\u6ed1	PPVPKPPP
U food()  \ub9db	POWPJPPP
U food() ^ ^	PRQRQONO
U food() and #02	KQRPQPPP
U food() and #03	OULPPPPP
U food() and a	MOSPRPPP
U food() and almond	PMWPMPPP
U food() and aunitcup	RNNPRPPP
U food() and aunitglass	PTJPRPPP
U food() and aunithandful	MUOPQPPP
U food() and aunitspoonful	PSNPOPPP
U food() and aunittablespoon	PSOPOPPP
U food() and avocado	OSKPSPPP
U food() and extra	PXIPPPPP
U food() and fry	PPNOSPPP
U food() and ghee	POSPNPPP
U food() and ginger	PLPPUPPP
U food() and had	RMROPPPP
U food() and herb	PPUPKPPP
U food() and i	VKPPPPPP
U food() and oil	PNVPMPPP
U food() and olive	MUNPPPPP
U food() and passionfruit	PPUPKPPP
U food() and pickle	PSKPRPPP
U food() and ricotta	NOUPOPPP
U food() and some	OULPQPPP
U food() and sour	PJPRTPPP
U food() and stick	XIPPPPPP
U food() and sugar	OUNRMPPP
U food() and toast	MUNPPPPP
U food() colon #02	TKPPQPPP
U food() colon #exactg	KVNPQPPP
U food() colon my	WIPPPPPP
U food() comma #unittablespoon	PTJPRPPP
U food() comma banana	PPMPSPPP
U food() comma carrot	PQTPKPPP
U food() comma cheddar	TQKPPPPP
U food() comma fry	MNUPPPPP
U food() comma i	SMPPPPPP
U food() comma like	MQSPPPPP
U food() comma peanut	OPLPTPPP
U food() comma pork	NOVPNPPP
U food() comma rice	OQLPSPPP
U food() comma shrimp	PLPPUPPP
U food() comma vegetable	PNHPZPPP
U food() line a	KTMSPPPP
U food() line figure	MTOPPPPP
U food() line lunch	PUPPKPPP
U food() stop #01	SMVPKPPP
U food() stop #exactg	OULPOPPP
U food() stop a	TOMPOPPP
U food() stop extra	JWMPRPPP
U food() stop no	TKRPPPPP
U food() stop vegetable	KUPPPPPP
U food() with #02	JXNPQPPP
U food() with #unitbasket	UNMPPPPP
U food() with #unitcup	OMVPNPPP
U food() with #unitslice	JPSPSPPP
U food() with a	LNTPSPPP
U food() with aunitmug	SMPPPPPP
U food() with break	NRPPPPPP
U food() with cake	UMNPPPPP
U food() with milk	MWPPLPPP
U food() with my	SNOOPPPP
U food() with oven	VLOPPPPP
U food() with roasted	LUPPPPPP
U food() with side	RTOOLPPP
U food() with sky	UKPPPPPP
U food() with top	PTNQMPPP
U food(-  apple	OTSPJPPP
U food(-  ayam	PVOPKPPP
U food(-  baked	VMLPQPPP
U food(-  ball	PNPPRPPP
U food(-  belly	RNQPPPPP
U food(-  biscuit	OULPQPPP
U food(-  bowl	QIMPYPPP
U food(-  bun	QOPPQPPP
U food(-  burger	MNPPVPPP
U food(-  butter	QMSOQPPP
U food(-  caesar	ONOPTPPP
U food(-  cake	QRJPTPPP
U food(-  char	VLOPOPPP
U food(-  chicken	NNVPNPPP
U food(-  chutney	PTOPNPPP
U food(-  congee	PLOPUPPP
U food(-  covered	PJWPPPPP
U food(-  cracker	PSLPSPPP
U food(-  cream	OSSQKPPP
U food(-  curd	TLPPQPPP
U food(-  curry	NRNPRPPP
U food(-  dal	PVOPLPPP
U food(-  de	NOVPNPPP
U food(-  dough	RISPQPPP
U food(-  drink	PJOPXPPP
U food(-  floss	PQLPRPPP
U food(-  fry	OULQOPPP
U food(-  hair	PLTPPPPP
U food(-  ham	PVNPLPPP
U food(-  kia	PLUPOPPP
U food(-  lamb	PQMPTPPP
U food(-  latte	PKOPWPPP
U food(-  masala	RLVPLPPP
U food(-  miso	PVPPJPPP
U food(-  muffin	NPMPUPPP
U food(-  noodle	PKOPVPPP
U food(-  o	PWLPMPPP
U food(-  onion	OQPSLPPP
U food(-  orange	PLUPPPPP
U food(-  patty	PLUPOPPP
U food(-  pepper	TKSPNPPP
U food(-  pocket	PMPPTPPP
U food(-  poh	PTOPMPPP
U food(-  raita	OTNPPPPP
U food(-  roll	VNJPTPPP
U food(-  root	PJTPRPPP
U food(-  salad	NUNPPPPP
U food(-  sauce	QSORLPPP
U food(-  saver	SNOPPPPP
U food(-  smoothy	PLPPTPPP
U food(-  star	VKOPPPPP
U food(-  stick	PSRPLPPP
U food(-  tart	MRPPQPPP
U food(-  tempura	PVMPMPPP
U food(-  tofu	OXNPMPPP
U food(-  vada	OOUPNPPP
U food(-  vegetable	PMWPLPPP
U food(-  water	OQOPSOPP
U food(-  white	QRLPRPPP
U food(-  wrap	RJUPOPPP
U food(- and butter	VLOPPPPP
U food(- with springwater	PJVPPPPP
U food-)  at	QMSPQPPP
U food-)  broth	PPVPJPPP
U food-)  cabbage	PUPPKPPP
U food-)  cucumber	PKPPVPPP
U food-)  curry	PVPPKPPP
U food-)  energy	RLMPUPPP
U food-)  flavored	PPVPKPPP
U food-)  from	ONPPTPPP
U food-)  green	PTPPLPPP
U food-)  kimchi	PMOPTPPP
U food-)  lettuce	PSRPJPPP
U food-)  miso	PUPPKPPP
U food-)  pea	PUPPKPPP
U food-)  pepper	PSQPLPPP
U food-)  rice	PKNPWPPP
U food-)  style	WPPPIPPP
U food-) and onion	PSSPJPPP
U food-) stop at	TPRPKPPP
U food-) with egg	NPWPKPPP
U food-- and pea	PUPPKPPP
U food1  #03	WNPPLPPP
U food1  beach	KUPPPPPP
U food1  candy	TLPPPPPP
U food1  cooked	QTPPLPPP
U food1  cooker	JWPPPPPP
U food1  cooky	KVPPOPPP
U food1  fried	KUPPPPPP
U food1  ham	LVOPPPPP
U food1  lime	OPUPMPPP
U food1  simmered	TLPPPPPP
U food1  to	UOPPLPPP
U food1  valley	IWPPQPPP
U food1 ^ ^	PPNPTPOO
U food2  #02	UKPPPPPP
U food2  #exactg	LMRPVPPP
U food2  #unitglass	OSSPKPPP
U food2  #w1	LTSPNPPP
U food2  at	JUOPRPPP
U food2  boiled	VJPPPPPP
U food2  chicken	KUOPQPPP
U food2  coffee	NUOPMPPP
U food2  cooked	VNOPNPPP
U food2  cure	TPPPLPPP
U food2  eggplant	TPOPMPPP
U food2  filled	KSOPTPPP
U food2  focaccia	JVPPPPPP
U food2  fried	ZMNPJPPP
U food2  from	LTPPQPPP
U food2  fruit	MSPPQPPP
U food2  frylight	TLPPPPPP
U food2  kimchi	PWOPJPPP
U food2  lane	VPOPLPPP
U food2  light	SMPPPPPP
U food2  mango	TKRPOPPP
U food2  march	LTPPPPPP
U food2  meat	MRUPKPPP
U food2  mini	MSMPSPPP
U food2  only	LMWPPPPP
U food2  pork	QNKPVPPP
U food2  potato	MQMPVPPP
U food2  red	TKSPNPPP
U food2  side	LVNPPPPP
U food2  up	XOMPLPPP
U food2  vanilla	KUOPRPPP
U food2  way	OPTPMPPP
U food2  yogurt	OPUPLPPP
U food2 and onion	LRTPNPPP
U food2 comma freshly	TMPPOPPP
U food2 with my	SMPPPPPP
U food2 with potato	KRTPPPPP
U food2 with rice	LPTPQPPP
U food2 with water	TONPNPPP
U food3  #04	TNOPPPPP
U food3  #exactg	LOSPROPP
U food3  #exactml	PWOPKPPP
U food3  at	PLNPWPPP
U food3  bacon	WKOPPPPP
U food3  bean	MPTPPPPP
U food3  bowl	LROPTPPP
U food3  chaan	VOMPNPPP
U food3  chicken	MRIPYPPP
U food3  energy	SKPPSPPP
U food3  fish	PTPPLPPP
U food3  had	WIPPPPPP
U food3  icecream	SLMPSPPP
U food3  lei	LTPPPPPP
U food3  milanesa	WPPPJPPP
U food3  milk	RMNPTPPP
U food3  orange	ORTPKPPP
U food3  rice	TLKPUPPP
U food3 and coconut	JPVPPPPP
U measure  #01	OPPPNMWP
U measure  #03	MUSPQLNP
U measure  #unitbowl	PPPPOVLP
U measure  #w1	WPOPLNQP
U measure  almond	ONPPOVOP
U measure  at	MOOPUPQO
U measure  bag	NPNPMPWO
U measure  bowl	MOOPMQTT
U measure  cheese	WOPPPJOP
U measure  chicken	OOPPXNNO
U measure  chip	PPOPNVMP
U measure  coconut	PTPPPMPP
U measure  cola	PTPPPLPP
U measure  day	UNPPPOPP
U measure  enchilada	VOPPPLPP
U measure  energy	UOPPRNMP
U measure  figure	TOOPQLQP
U measure  fish	SSPPPJPP
U measure  from	MOUPPOPP
U measure  greek	VMPPPMPP
U measure  had	VPPPLOOP
U measure  halfsugar	POOPONVP
U measure  hot	POPPOTNP
U measure  iced	MMPPTVLP
U measure  jamba	MPPPPTPP
U measure  milk	OMPPOWNP
U measure  movy	NNPPPUPP
U measure  no	RPOPLMWO
U measure  nonfat	POPPNUNP
U measure  oat	MUSPPKPP
U measure  packet	NNPPPTPP
U measure  pan	MUPPPOPP
U measure  pepper	PUPPPLPP
U measure  plate	MOPPPOPU
U measure  popcorn	KPPPQUPP
U measure  pork	PLOPRTPP
U measure  potato	XQPPQGOP
U measure  quartersugar	PPOPNOTP
U measure  red	NUPPNPOP
U measure  rice	PROPPTKP
U measure  soup	PPOPWLNP
U measure  sprite	NPPPPUMP
U measure  thing	LPOPNPWP
U measure  truth	MXPPPLPP
U measure  up	MPPPTPPP
U measure  vanilla	POOPUQMP
U measure  water	PYPPOIPP
U measure  white	PVQPRINP
U measure  wonton	PWPPPJPP
U measure ^ ^	NOPPQNSQ
U measure and a	OOSOTOMO
U measure with a	OPOPLPVP
U measure()  \u4ed4\u7fc5	PUPPPKPP
U milk(-  cap	PTPPLPPP
U milk(-  latte	NTOPQOOP
U milk(-  milk	OKNPZPOP
U seller  #02	ULPPPOPP
U seller  #03	VKPPOPPP
U seller  #unitpiece	RJPPTPPP
U seller  chicken	MTPPPOPP
U seller  had	UKPPPPPP
U seller  medium	ZFPPPPPP
U seller(-  hot	UKPPPPPP
U unknown--  bun	XPNPJPPP
U unknown1  #01	KPPPVPPP
U unknown1  #02	LSPPRPPP
U unknown1  bun	JPYPMPPP
U unknown1  cheese	TMPPOPPP
U unknown1  crust	LTPPPPPP
U unknown1  harvest	LTPPPPPP
U unknown1  sauce	UPPPKPPP
U unknown2  cracker	JVPPPPPP
U unknown2  energy	VKPPPPPP
U unknown2  lemon	LRPPRPPP
U unknown2  over	UPOPMPPP
U unknown2  red	KTPPQPPP
U unknown2  ride	LPPPTPPP
U unknown2  seed	LSPPRPPP
U unknown2  tree	JSSPOPPP
U unknown2 and turf	LTPPPPPP
U unknown2 with creme	TPPPMPPP
U unknown3  #01	WKPPOPPP
U unknown3  #02	XJPPNPPP
U unknown3  #03	UNNPOPPP
U unknown3  #04	ZJOPNPPP
U unknown3  #exactg	HZNPROPP
U unknown3  #unitbottle	LPOPUPPP
U unknown3  #unitcan	MTRPNPPP
U unknown3  #unitpack	NPLPWPPP
U unknown3  aka	LOOPVPPP
U unknown3  banana	YJNPNPPP
U unknown3  boiled	XHPPPPPP
U unknown3  bowl	MPPPTPPP
U unknown3  bread	KRPPSPPP
U unknown3  congee	JSOPSPPP
U unknown3  cup	WIPPPPPP
U unknown3  curry	UKPPPPPP
U unknown3  dip	SMPPPPPP
U unknown3  doughnut	LTPPPPPP
U unknown3  durian	MSPPPPPP
U unknown3  figure	YJOPOPPP
U unknown3  fresh	JUPPRPPP
U unknown3  had	VKPPPPPP
U unknown3  item	SMRPNPPP
U unknown3  mango	JUPPRPPP
U unknown3  martini	LTPPPPPP
U unknown3  nasi	VJPPPPPP
U unknown3  nut	MVOPNPPP
U unknown3  oat	KUPPPPPP
U unknown3  oil	MOOVNPPP
U unknown3  rice	YKNOOPPP
U unknown3  salad	KOSPSPPP
U unknown3  sauce	KPRSPPPP
U unknown3  soup	KXOPOPPP
U unknown3  spicy	PPTPMPPP
U unknown3  st	UMOPPPPP
U unknown3  sugar	JOOSVPPP
U unknown3  water	TLPPPPPP
U unknown3  \u829d\u9ebb\u6c64\u5706	LTPPPPPP
U unknown3  \u83dc	KSOSPPPP
U unknown3 and chocolate	UKPPPPPP
U unknown3 comma a	LTPPPPPP
Uand a  episode	UPPPPKPP
Uand a  ting	LPPPPUPP
Uand a  walk	TPPPPLPP
Uand detail  cucumber	PLPPTPPP
Uand detail  soy	NVPPLPPP
Uand detail  vegetable	KOQPUPPP
Uand detail(-  bean	PWMPMPPP
Uand detail(-  pepper	PKPPVPPP
Uand detail(-  potato	PUMPNPPP
Uand detail(-  soy	PUMPNPPP
Uand detail(-  tea	PUOPMPPP
Uand food()  #exactg	PWOPJPPP
Uand food()  after	LVPPNPPP
Uand food()  at	OYRPGPPP
Uand food()  bagel	POPPQPPP
Uand food()  baguette	PLOPVPPP
Uand food()  cake	PNPPSPPP
Uand food()  ciabatta	PLPPTPPP
Uand food()  croissant	PMOPTPPP
Uand food()  energy	OWPPIPPP
Uand food()  flatbread	PJOPWPPP
Uand food()  focaccia	PLPPTPPP
Uand food()  for	NXPPKPPP
Uand food()  jam	PLPPTPPP
Uand food()  no	STMPLPPP
Uand food()  pita	PJPPVPPP
Uand food()  sandwich	PNLPVPPP
Uand food()  sauce	PSSPJPPP
Uand food()  wrap	PMOPUPPP
Uand food() and a	PTPPLPPP
Uand food() and potato	PKPPUPPP
Uand food() comma homemade	PKOPVPPP
Uand food() with a	PIQPWPPP
Uand food() with gravy	PMPPSPPP
Uand food() with mushroom	PMPPSPPP
Uand food() with rye	PLPPTPPP
Uand food(-  bagel	PLOPUPPP
Uand food(-  cake	PIPPXPPP
Uand food(-  cream	PLNSTPPP
Uand food(-  dried	PLOPUPPP
Uand food(-  juice	PONPSPPP
Uand food(-  milk	PSQPMPPP
Uand food(-  onion	PRRPLPPP
Uand food(-  rice	PSPPMPPP
Uand food(-  roll	PLPPSPPP
Uand food(-  sauce	PURPKPPP
Uand food(-  toast	PVOPKPPP
Uand food-)  water	PPTPLPPP
Uand food-) comma #exactg	POPPQPPP
Uand food--  sauce	PVPPJPPP
Uand food3 ^ ^	QNTPOPOP
Uand unknown3 ^ ^	OOUPNPPP
Ucolon #02  egg	NPOPPXKP
Ucolon #exact  dry	PPPPPKUP
Ucolon detail  juice	PPMPSPPP
Ucolon food()  is	TPLPPPPP
Ucolon food() and green	POKPUPPP
Ucolon food(-  sauce	PVKPPPPP
Ucolon food2  rice	LNYPMPPP
Ucolon unknown1  fear	LPPPUPPP
Ucomma #02  them	MPPPPPSP
Ucomma #exact  cooked	PPPPPLUP
Ucomma #exact ^ ^	OOOPOMUR
Ucomma #unit ^ ^	NPOPPMTS
Ucomma #w0  coffee	VPPPPLOP
Ucomma #w0  lager	UPPPPMOP
Ucomma #w0  now	NPPPPOUO
Ucomma asize  #w1	MPPPPMWP
Ucomma chatter  #exactg	TPMPOPPP
Ucomma chatter  a	UPLPOPPP
Ucomma chatter  chopped	KPUPOPPP
Ucomma chatter  cold	TPNPNPPP
Ucomma chatter  cooked	NPKPWPPP
Ucomma chatter  dried	NPLPVPPP
Ucomma chatter  frozen	LPWPMPPP
Ucomma chatter  grain	MPMPVPPP
Ucomma chatter  into	NPTPNPPP
Ucomma chatter  made	LPNPVPPP
Ucomma chatter  restaurant	KPVPOPPP
Ucomma chatter  room	JPVPPPPP
Ucomma chatter  sliced	MPUPNPPP
Ucomma chatter comma homemade	LPPPTPPP
Ucomma chatter with vegetable	LPPPTPPP
Ucomma detail  added	NONPWPPP
Ucomma detail  egg	JPWPPPPP
Ucomma detail  for	HPRPWPPP
Ucomma detail  from	TPQPKPPP
Ucomma detail  frozen	OPKPWPPP
Ucomma detail  grain	MPOPTPPP
Ucomma detail  meat	PPTPLPPP
Ucomma detail  pork	ORTPLPPP
Ucomma detail  style	MPLPWPPP
Ucomma detail  toast	KUPPPPPP
Ucomma detail  warm	TPNPNPPP
Ucomma detail ^ ^	MNRPTPPP
Ucomma detail and dark	PPNPSPPP
Ucomma detail and simple	VPLPNPPP
Ucomma detail and sweet	TPMPOPPP
Ucomma detail and wild	PPLPTPPP
Ucomma detail comma #unitcup	OOTPNPPP
Ucomma detail comma before	NPVPLPPP
Ucomma detail comma fat	PPJPVPPP
Ucomma detail comma raw	PPTPLPPP
Ucomma detail comma restaurant	PPKPUPPP
Ucomma detail comma which	OPJPXPPP
Ucomma detail with caramel	PPMPSPPP
Ucomma detail()  #exactg	OVOPNPPP
Ucomma detail() comma homemade	ONLPXPPP
Ucomma detail() with nondairy	PONPTPPP
Ucomma detail(-  oat	PTOPMPPP
Ucomma detail(-  roasted	PLTPPPPP
Ucomma detail(-  salad	PUKPPPPP
Ucomma detail(-  tea	PMTPOPPP
Ucomma detail(-  tofu	PKUPPPPP
Ucomma detail(-  wine	PKVPOPPP
Ucomma energy  per	PPPPPNUN
Ucomma food()  #01	OWLPPPPP
Ucomma food()  #exactg	PaDPLPPP
Ucomma food()  #exactml	OVLPOPPP
Ucomma food()  #unitslice	PTMPOPPP
Ucomma food()  #unittablespoon	PUKPPPPP
Ucomma food()  #w1	OJXPOPPP
Ucomma food()  baked	PNSPOPPP
Ucomma food()  coated	PNVPKPPP
Ucomma food()  crop	UONPNPPP
Ucomma food()  energy	N_GPMPPP
Ucomma food()  filled	RLWPKPPP
Ucomma food()  flavored	OKPPWPPP
Ucomma food()  had	XLLPPPPP
Ucomma food()  is	TONPPPPP
Ucomma food()  like	TLPPPPPP
Ucomma food()  mashed	PNSPOPPP
Ucomma food()  rolled	PKVPOPPP
Ucomma food()  sauce	PMOPTPPP
Ucomma food()  sugar	PNNPTPPP
Ucomma food()  tea	LTPPPPPP
Ucomma food()  too	PWJPPPPP
Ucomma food()  top	PONPTPPP
Ucomma food()  was	]MIPNPPP
Ucomma food()  wrapped	OLWPNPPP
Ucomma food() and a	OUNPNPPP
Ucomma food() and cabbage	PUMPNPPP
Ucomma food() and onion	PMOPTPPP
Ucomma food() and pork	POJPWPPP
Ucomma food() and potato	PPMPTPPP
Ucomma food() colon #exactg	PULPPPPP
Ucomma food() comma #01	PSPPMPPP
Ucomma food() comma #02	PYJPNPPP
Ucomma food() comma a	N\\IPNPPP
Ucomma food() comma cheese	PMNPUPPP
Ucomma food() comma lime	ULOPPPPP
Ucomma food() comma vegetable	PJOPXPPP
Ucomma food() with a	PLWPNPPP
Ucomma food() with bean	PPMPSPPP
Ucomma food() with side	QVJPOPPP
Ucomma food(-  bread	PTLPPPPP
Ucomma food(-  bun	PPKPUPPP
Ucomma food(-  cheese	SMNPSPPP
Ucomma food(-  chicken	PJVPPPPP
Ucomma food(-  chip	PLVPNPPP
Ucomma food(-  finger	PMSPPPPP
Ucomma food(-  grey	PJVPOPPP
Ucomma food(-  iced	PVJPPPPP
Ucomma food(-  mince	PMSPPPPP
Ucomma food(-  pancake	PMTPOPPP
Ucomma food(-  sausage	PLUPPPPP
Ucomma food(-  shrimp	PKUPPPPP
Ucomma food1  defatted	NPPPSPPP
Ucomma food2  #exactg	OXKPNPPP
Ucomma food2  kiss	TOOPNPPP
Ucomma food2  removed	LPXPLPPP
Ucomma food2 ^ ^	MNSPSPPP
Ucomma food3  rican	OONPUPPP
Ucomma food3 ^ ^	NNOPUPPP
Ucomma food3 comma #exactg	OOLPVPPP
Ucomma measure  bowl	QPNPPLSQ
Ucomma measure  crust	MONPYNOP
Ucomma measure  size	MPOPPPUP
Ucomma measure  whey	PPMPPTPP
Ucomma measure comma #exactg	OPQPTONP
Ucomma unknown1  added	JPPPWPPP
Ucomma unknown1  cheese	KPPPVPPP
Ucomma unknown1  dressing	KPOPWPPP
Ucomma unknown1  noodle	NPPPRPPP
Ucomma unknown1  rice	UPPPKPPP
Ucomma unknown2 ^ ^	MOUPOPPP
Ucomma unknown3  #exactg	MWOPOPPP
Ucomma unknown3  energy	IYOPOPPP
Ucomma unknown3  touch	TONPPPPP
Uline food() ^ ^	OSQPOPPP
Uline food() colon #exactg	OVMPOPPP
Uline unknown3 ^ ^	MUOPOPPP
Ustop #w0  extra	OPPPPUMO
Ustop detail(-  chicken	PLPPUPPP
Ustop detail(-  rice	OXKPOPPP
Ustop energy ^ ^	PPPPPPMT
Ustop food()  energy	OSOPOPPP
Ustop food() ^ ^	NSNPRPPP
Ustop food(-  noodle	PLUPOPPP
Ustop food(-  rice	PJVPPPPP
Ustop unknown1  sauce	LPPPTPPP
Uwith #02  hrs	TPPPPLPP
Uwith #unit ^ ^	UOPPPQMN
Uwith a  baguette	LPPPOVPP
Uwith a  biscuit	UPPPPKPP
Uwith a  bun	NPPPOSPP
Uwith a  egg	KPPPOVPP
Uwith a  everything	KPPPVOPP
Uwith a  grain	WPPPPJPP
Uwith a  kaiser	NPPPMUPP
Uwith a  paratha	TPPPPLPP
Uwith a  roll	PPPPULPP
Uwith a  tortilla	MPPPSPPP
Uwith a  wine	UPPPPLPP
Uwith aunit  a	RPPPPNPP
Uwith aunit  regret	TPPPPLPP
Uwith aunit  salt	VPPPPKPP
Uwith aunit ^ ^	SPPPSMNP
Uwith chatter  butter	IPRPVPPP
Uwith chatter ^ ^	UMRONPOO
Uwith chatter line #exactg	LPVPOPPP
Uwith chatter with sauce	NPNPTPPP
Uwith chatter(-  spray	POMPVPPP
Uwith detail  beef	NLUPRPPP
Uwith detail  bun	OPMPUPPP
Uwith detail  butter	NXLPNPPP
Uwith detail  cheese	PQJPUPPP
Uwith detail  chicken	MNVPOPPP
Uwith detail  creamy	PPLPTPPP
Uwith detail  egg	VNMPOPPP
Uwith detail  meat	KPOPVPPP
Uwith detail  pea	PMTPOPPP
Uwith detail  peanut	PLTPOPPP
Uwith detail  pepper	NMUPPPPP
Uwith detail  pork	NOUPOPPP
Uwith detail  sweetener	ONMPVPPP
Uwith detail  syrup	MPVPNPPP
Uwith detail  tuna	PNTPOPPP
Uwith detail(-  chicken	PMUPOPPP
Uwith detail(-  chili	PTMPPPPP
Uwith detail(-  chocolate	PLWPNPPP
Uwith detail(-  milk	PQMPSPPP
Uwith detail(-  potato	PVLPOPPP
Uwith detail(-  rice	PVLPOPPP
Uwith detail(-  salmon	POTPOPPP
Uwith detail(-  toast	PSMPPPPP
Uwith detail(-  water	PLTPPPPP
Uwith food()  #w1	PVJPPPPP
Uwith food()  added	OSMPRPPP
Uwith food()  after	OUMPPPPP
Uwith food()  baked	OJXPOPPP
Uwith food()  bean	PJWPOPPP
Uwith food()  butter	OPNPTPPP
Uwith food()  by	ULOPPPPP
Uwith food()  cereal	PMMPVPPP
Uwith food()  dip	OVLPOPPP
Uwith food()  dipping	PULPPPPP
Uwith food()  energy	LUPPOPPP
Uwith food()  filling	LL[PMPPP
Uwith food()  from	VPMPNPPP
Uwith food()  ham	PNSPPPPP
Uwith food()  hill	UOLPPPPP
Uwith food()  hummus	PKVPPPPP
Uwith food()  inside	NKXPPPPP
Uwith food()  lane	VNMPOPPP
Uwith food()  no	OTKPQPPP
Uwith food()  onion	PLTPPPPP
Uwith food()  pepper	PJVPPPPP
Uwith food()  sauce	ORKPTPPP
Uwith food()  scallion	PWKPOPPP
Uwith food()  spread	SQMPOPPP
Uwith food()  street	YMLPOPPP
Uwith food()  to	NYJPOPPP
Uwith food()  topping	NVLPPPPP
Uwith food()  type	PPLPTPPP
Uwith food() and #02	QWIPOPPP
Uwith food() and a	OYLPLPPP
Uwith food() and asize	PSMPPPPP
Uwith food() and bacon	PKSPRPPP
Uwith food() and banana	PLTPPPPP
Uwith food() and broccoli	PSNPOPPP
Uwith food() and brown	OULPPPPP
Uwith food() and butter	PROPOPPP
Uwith food() and carrot	PKTPQPPP
Uwith food() and cauliflower	PKUPPPPP
Uwith food() and cheese	OJXPOPPP
Uwith food() and cherry	PTLPPPPP
Uwith food() and cranberry	OLUPPPPP
Uwith food() and egg	OG[POPPP
Uwith food() and her	WLNPPPPP
Uwith food() and honey	PWIPPPPP
Uwith food() and i	MUNPPPPP
Uwith food() and lettuce	PMTPPPPP
Uwith food() and margarine	PLPPTPPP
Uwith food() and mayonnaise	PLUPOPPP
Uwith food() and meat	PKSPSPPP
Uwith food() and milk	PLWPNPPP
Uwith food() and mince	PMSPPPPP
Uwith food() and minced	PKUPPPPP
Uwith food() and nut	PNNPTPPP
Uwith food() and parmesan	PTMPPPPP
Uwith food() and pickle	POQPPPPP
Uwith food() and strawberry	PTLPPPPP
Uwith food() and tomato	PJRPUPPP
Uwith food() and vegetable	PJQPUPPP
Uwith food() and wedge	PULPPPPP
Uwith food() and white	POKPVPPP
Uwith food() and yogurt	PWIPPPPP
Uwith food() comma #exactg	PNHPZPPP
Uwith food() comma cheese	PPJPVPPP
Uwith food() comma fat	PPMPSPPP
Uwith food() comma homemade	PNNPTPPP
Uwith food() comma honey	PNRPPPPP
Uwith food() comma i	OVNPNPPP
Uwith food() comma no	PSJPTPPP
Uwith food() comma oat	POTPMPPP
Uwith food() comma salami	POQPPPPP
Uwith food() comma tomato	PPLPTPPP
Uwith food() stop a	OUMPOPPP
Uwith food() with light	PRKPSPPP
Uwith food() with middle	OKWPOPPP
Uwith food() with top	OVMPOPPP
Uwith food(-  bean	PNRPPPPP
Uwith food(-  beer	PLUPPPPP
Uwith food(-  bread	OUIPRPPP
Uwith food(-  cake	PKVPOPPP
Uwith food(-  chicken	PMTPPPPP
Uwith food(-  chutney	PWKPOPPP
Uwith food(-  cream	PXKOOPPP
Uwith food(-  curry	PULPPPPP
Uwith food(-  dal	PIXPPPPP
Uwith food(-  egg	SJTPPPPP
Uwith food(-  glace	PKUPPPPP
Uwith food(-  icing	PMPPSPPP
Uwith food(-  impit	PLTPPPPP
Uwith food(-  jelly	PUKPPPPP
Uwith food(-  juice	PMVPMPPP
Uwith food(-  poh	PJVPPPPP
Uwith food(-  pork	PKWPOPPP
Uwith food(-  powder	PLUPPPPP
Uwith food(-  rib	PUKPPPPP
Uwith food(-  stuffing	PLOPUPPP
Uwith food(-  tamago	PTLPPPPP
Uwith food(-  tofu	PUKPOPPP
Uwith food(-  vera	PULPPPPP
Uwith food(-  water	PLUPOPPP
Uwith food(-  white	SJSPPPPP
Uwith food-)  #exactg	PIOPYPPP
Uwith food-) and a	PWNPLPPP
Uwith food-) and cheese	PTOPMPPP
Uwith food2  bun	OPMPUPPP
Uwith food2  butter	MWMPOPPP
Uwith food2  plum	OTNPOPPP
Uwith food2 with all	PPVPKPPP
Uwith food2 with cheese	PPMPSPPP
Uwith food3  height	TOMPPPPP
Uwith food3  sauce	NVMPOPPP
Uwith measure  apple	UPNPPOOP
Uwith measure  fruit	OPNPUOPP
Uwith measure  white	PPVPNNPP
Uwith measure ^ ^	ZOOONOMO
Uwith measure and reducedfat	OPMPUOPP
Uwith unknown1  other	MPPPTPPP
Uwith unknown1 ^ ^	UNOPOPOP
Uwith unknown2 ^ ^	TNNOQPOO
Uwith unknown3  sugar	LVNPPPPP
Uwith unknown3 stop #w0half	SNOPPPPP
V #0,02  ^ ^	NLPPPVPP
V #0/00   at	TNPPPNPP
V #0/00  ^ ^	QOOPNVNP
V #0/00 ^ ^ ^	NOOOPOTS
V #01   ball	PPPPPVKP
V #01   butter	PPPPPLUP
V #01   egg	PPPPPVKP
V #01   milk	PPPPPLTP
V #01   oil	PPPPPLTP
V #01   rice	PPPPPTMP
V #01  comma #exactg	PPPPOKWP
V #01 colon ^ ^	TPPPPONP
V #01 stop  #02	QPPPPOPP
V #01size ^ ^ ^	OPPPPOSP
V #02   #01	RPPPPRNP
V #02   #02	SOPPOLRP
V #02   #03	PPPPPLUP
V #02   #05	TPPPOMOP
V #02   #exactg	OOPPNNUP
V #02   a	PPPPPTLP
V #02   at	JPPPPWOP
V #02   banana	TRPPOJQP
V #02   before	TPPPPPLP
V #02   cracker	OPPPPROP
V #02   egg	KOPPP\\JP
V #02   hot	PPPPUPKP
V #02   milk	OPPPSIUP
V #02   o	PPPPPKUP
V #02   omelette	PZPPPFPP
V #02   onion	NPPPPVLP
V #02   pale	PUPPPKPP
V #02   pizza	PXPPPHPP
V #02   roti	PPPPPYHP
V #02   soda	PPPPPSMP
V #02   sorry	WPPPPIPP
V #02   white	RTPPPKPP
V #02   wrap	TPPPPLPP
V #02  stop m	TPPPPLPP
V #02 colon ^ ^	NPPPVPMP
V #02 stop ^ ^	UPPPOOMP
V #02 with ^ ^	OPPPRMSP
V #03   #03	WOPPPJPP
V #03   fry	LOPPPTPP
V #03   meal	PWPPPIPP
V #03  ^ ^	MNPPPTRP
V #03  and #02	KPPPPUOP
V #03 with ^ ^	OPPPPPQP
V #04   #04	QPSPOOOP
V #04   out	SOPPPNPP
V #04   rice	LVPPPNPP
V #04   soup	NVPPPLPP
V #04  ^ ^	KNPPPYNP
V #04 colon ^ ^	RPPPOPPP
V #05   #05	KPPPLVTP
V #05  ^ ^	QNUPJROQ
V #exact   #exactg	XPPPMNOO
V #exact   #unitteaspoon	PPPPPNRP
V #exact   almond	NPPPTOMS
V #exact   bean	PPPPPTLP
V #exact   chocolate	PPPPOWJP
V #exact   energy	ZPPPPHNP
V #exact   no	SPPPPKSO
V #exact  ^ ^	OOPPQTKR
V #exact  comma #02	SPPPPKRP
V #unit   #exactg	ONPPPMWP
V #unit   #unitglass	PPPPPKUP
V #unit   at	NMPPPVPP
V #unit   bread	PPPPPULP
V #unit   chicken	PTPPPQJP
V #unit   chip	PPPPPWJP
V #unit   f	UPPPPLPP
V #unit   had	VPPPPPKP
V #unit   hot	PPSPPPMP
V #unit   kimchi	PPPPPJVP
V #unit   latte	PTPPPLPP
V #unit   nugget	OPPPPULP
V #unit   olive	PPPPPTMP
V #unit   rice	POPPPXJP
V #unit   salt	PWPPPIPP
V #unit  ^ ^	NOQPQTMQ
V #unit  and a	OQPPPTLP
V #unit ^ ^ ^	QOPONNRS
V #unit and ^ ^	PPPPPLVP
V #unit with ^ ^	OPPPNOUP
V #w0   #w0half	XPPPPJNP
V #w0   at	VPOPPPKP
V #w0   chicken	MNPPTPQP
V #w0   kaapi	OUPPPLPP
V #w0   lunch	NPPPPNTO
V #w0   rice	OPPPPVLP
V #w0   tea	WPOPPMMP
V #w0  ^ ^	SNSOOSKO
V #w0  and i	MPPPPTPO
V #w0  comma i	LPPPPUPO
V #w0  with a	UPPPPKPP
V #w0 with ^ ^	MPPPOOUQ
V #w1   #w1	UPPPONNP
V #w1   apple	RPPPSLOP
V #w1   cooky	VPPPPLNP
V #w1   egg	OPPPPUMP
V #w1   had	TPPPPLPP
V #w2   little	NLPPPVPP
V #w2   omelette	OVPPPKPP
V #w2   soup	PTPPQKPP
V #w2   sugar	PPWPNNNP
V #w2   tortellini	PTPPPMPP
V #w2   \u997a\u5b50	OUPPPLPP
V #w2  ^ ^	OLOPOVQP
V #w2  with a	XOPPPJPP
V #w3   #w3	UNPPPMPP
V #w3   nugget	VPPPPJPP
V #w3   rice	NXPPPJPP
V #w3  ^ ^	RLPPOOTP
V a   #03	HPPPPXPP
V a   #exactg	VPPPPJPP
V a   #exactoz	IPPPPWPP
V a   #w2	JPPPPVPP
V a   affair	VPPPPJPP
V a   at	LOPPPVOP
V a   bar	JPPPPVPP
V a   bowl	KPPPPVPP
V a   breakfast	UPPPPKPP
V a   burrito	UPPPPKPP
V a   cup	JPPPPVPP
V a   dinner	YPPPPGPP
V a   fillet	MPPPPSPP
V a   for	WPPPPIPP
V a   go	MPPPTPOP
V a   hungover	VPPPPJPP
V a   i	QPPPPLSP
V a   lunch	UPPPPJQP
V a   melt	TPPPPLPP
V a   nut	VPPPPJPP
V a   quesadilla	LPPPPTPP
V a   rice	SPPPPMPP
V a   salad	IPPPPXPP
V a   sized	JPPPPSRP
V a   slice	HPPPPVSP
V a   smoothy	NPPPPRPP
V a   steak	LPPPPTPP
V a   while	LPPPPUOP
V a   white	MPPPPSPP
V a  and #w0half	LPPPPTPP
V a  and a	HPPPPYPP
V a  and i	VPPPPJPP
V a  and like	LPPPPUPP
V a  comma no	XPPPPHPP
V a  stop extra	KPPPPUPP
V a  stop had	UPPPPKPP
V a  with my	XPPPPHPP
V a stop ^ ^	VPPPPLNP
V a with ^ ^	OPPPPJWP
V aunit   #exactg	TPPPPLPP
V aunit   for	SPPPPNPP
V aunit   sub	NWPPPKPP
V aunit  and a	LPPPOVOP
V aunit  and ate	UPPPPKPP
V aunit  with mum	SPPPPMPP
V aunit ^ ^ ^	PPPPPMQS
V chatter   #01	MVPPMPPP
V chatter   #02	KVPPQPPP
V chatter   #05	VLPPOPPP
V chatter   #w0shared	ISPPTPPP
V chatter   #w2	KPPPUPPP
V chatter   aka	JVPPPPPP
V chatter   alien	LPPPTPPP
V chatter   almond	JVPPPPPP
V chatter   bar	UMPPOPPP
V chatter   beef	UMPPOPPP
V chatter   bread	UNPPNPPP
V chatter   cheese	HUPRRPPP
V chatter   chicken	PROPPPPP
V chatter   coffee	VKPPOPPP
V chatter   dosirak	LTPPPPPP
V chatter   dressing	MPPPSPPP
V chatter   eat	IWPPPPPP
V chatter   egg	MTPPPPPP
V chatter   energy	YHPPPPPP
V chatter   ess	KPPPUPPP
V chatter   for	TLTOMPPP
V chatter   fried	RSPPKPPP
V chatter   from	MUPPNPPP
V chatter   green	HYPPOPPP
V chatter   idli	LTPPPPPP
V chatter   latte	JWPPOPPP
V chatter   lunch	UOPMPPPP
V chatter   milk	MSPNQPPP
V chatter   mint	HXPPPPPP
V chatter   no	HSVPOPPP
V chatter   oat	JTPPSPPP
V chatter   sauce	UPMPOPPP
V chatter   small	KQPPTPPP
V chatter   soup	WKPPNPPP
V chatter   tea	SKPPSPPP
V chatter   to	ULPPPPPP
V chatter   tomato	SOOPPPPP
V chatter   up	UOOPLPPP
V chatter   wine	VKPPOPPP
V chatter  comma which	KPPPUPPP
V chatter colon ^ ^	RNPPPPPP
V chatter comma ^ ^	HRPPVPPP
V chatter with  curd	UPPPKPPP
V chatter with  paste	UPOPLPPP
V chatter with  sauce	LPPPUPPP
V chatter with  thigh	LTPPPPPP
V chatter()   #unitpack	NSPPPOPP
V chatter()   energy	XHPPPPPP
V chatter(-   #02	TLPPPPPP
V chatter(-   box	ULPPPPPP
V chatter(-   energy	TLPPPPPP
V chatter(-   figure	WMOPMPPP
V chatter(-  and i	SMPPPPPP
V chatter(-  with egg	OUPPMOPP
V detail   #02	TUJPNPPP
V detail   #03	KSQPPPPP
V detail   #exactg	LQXPLPPP
V detail   #unitbowl	OUMPOPPP
V detail   #unititem	KSOPTPPP
V detail   a	XHPPPPPP
V detail   am	PPUPKPPP
V detail   apple	KSNPTPPP
V detail   at	PORPOPPP
V detail   beef	KROPTPPP
V detail   biscuit	UKPPPPPP
V detail   bread	LQTPPPPP
V detail   bun	LOUPPPPP
V detail   cabbage	MTRPNPPP
V detail   cherry	OPLPUPPP
V detail   chicken	QMOPSPPP
V detail   chili	VKOPPPPP
V detail   chocolate	PMMPWPPP
V detail   crab	LTPPPPPP
V detail   cream	PSSPKPPP
V detail   crunch	MRNPRPPP
V detail   cupcake	LTOPQPPP
V detail   curry	WJPPPPPP
V detail   dinner	MOPPUPPP
V detail   dressing	NUOPNPPP
V detail   dumpling	KUPPPPPP
V detail   figure	PNTPNPPP
V detail   filled	KUPPQPPP
V detail   french	UKPPPPPP
V detail   ice	PNTPNPPP
V detail   juice	NQNPSPPP
V detail   latte	RLMPUPPP
V detail   lemon	NTNSMPPP
V detail   milk	NQOPSPPP
V detail   min	VNLPOPPP
V detail   mozzarella	TLPPPPPP
V detail   my	WKNPOPPP
V detail   no	NUQPLPPP
V detail   pie	VJPPPPPP
V detail   pizza	JVPPPPPP
V detail   popcorn	LSNPSPPP
V detail   potato	QVNPLPPP
V detail   raw	NPWPKPPP
V detail   rice	MUNPQPPP
V detail   roll	SJSPPPPP
V detail   shake	LTPPPPPP
V detail   shrimp	LWNPPPPP
V detail   small	NRTPMPPP
V detail   sugar	ORKPSPPP
V detail   vegetable	UKPPPPPP
V detail   was	TMPPOPPP
V detail   water	OVOONPPP
V detail   whole	OOWPJPPP
V detail   yogurt	MTQPOPPP
V detail  and a	NRJPVPPP
V detail  and asize	NTNPPPPP
V detail  comma #exactg	IUNPTPPP
V detail  comma #unitcup	SKRPPPPP
V detail  comma aunitcup	ULPPPPPP
V detail  comma fat	MTPPPPPP
V detail  line #unittablespoon	PLTPPPPP
V detail  with brisket	LTPPPPPP
V detail and  mary	POUPLPPP
V detail and ^ ^	LQNPUPPP
V detail comma  #exactg	LPTQOPPP
V detail comma ^ ^	RPKPTPPP
V detail with  chocolate	UPPPLPPP
V detail with  egg	VPNPMPPP
V detail with  fried	KPSPRPPP
V detail with  oil	WOLPNPPP
V detail with  sugar	UPMPNPPP
V detail with  walnut	JPXPNPPP
V detail with  water	VPKPPPPP
V detail with  wine	VOMPOPPP
V detail with ^ ^	SNTPKPPP
V detail()   tea	KUPPPPPP
V detail()  ^ ^	JURPOPPP
V detail() ^ ^ ^	OTMOTPOO
V detail(-   #01	PVNPLPPP
V detail(-   #02	PTOPMPPP
V detail(-   #exactg	OSTPKPPP
V detail(-   blueberry	VJPPPPPP
V detail(-   chip	PPLPTPPP
V detail(-   crisp	PLOPUPPP
V detail(-   for	UNOPOPPP
V detail(-   latte	PKPPVPPP
V detail(-   milk	PMQPSPPP
V detail(-   nail	VKPPPPPP
V detail(-   oatmeal	PTPPMPPP
V detail(-   paste	LVMPPPPP
V detail(-   potato	PKNPWPPP
V detail(-   rice	PLTPQPPP
V detail(-   salad	ONMPVPPP
V detail(-   soup	OKSPSPPP
V detail(-   \uba78\uce58\ubcf6\uc74c	PVMPNPPP
V detail(-  and i	ORPPPPPP
V detail(-  comma ham	PKUPPPPP
V detail(-  with #01	PLTPPPPP
V energy   box	NPPPPLPV
V energy   grape	OPPPPTPM
V energy   meal	OPPPPVNM
V energy   store	OPPPPLPU
V energy   tea	OPPPPKPV
V energy ^ ^ ^	OOOPOORT
V energy comma  latte	PPPPPPTM
V figure   aged	HXPPPPPP
V figure   ago	VNPPNPPP
V figure   cold	JVPPPPPP
V figure   energy	IXPPPPPP
V figure   garlic	LTPPPPPP
V figure   ipa	NPPPRPPP
V figure   scallion	JVPPPPPP
V figure  ^ ^	VMRPMPOP
V food()   #03	MVNPOPPP
V food()   #04	SKPPRPPP
V food()   #exactg	IUQPQPPP
V food()   #unitbox	POUPKPPP
V food()   #unitcan	LTPPPPPP
V food()   #unitpack	PKUPPPPP
V food()   #unitserving	MVOPNPPP
V food()   #w1	SMNPQPPP
V food()   a	PUNPMPPP
V food()   as	VJPPPPPP
V food()   at	UJPPQPPP
V food()   bacon	UIRPOPPP
V food()   ball	TJPPSPPP
V food()   banana	OTNPOPPP
V food()   bar	OMMPWPPP
V food()   bean	OSOPOPPP
V food()   because	MTPPPPPP
V food()   beet	NMUPPPPP
V food()   bhaat	PMSPPPPP
V food()   boiled	NWNPNPPP
V food()   broth	NPUPNPPP
V food()   bun	QNOPRPPP
V food()   butter	NSQPNPPP
V food()   cabbage	OSOPPPPP
V food()   came	VIORPPPP
V food()   cantaloupe	PTNPNPPP
V food()   carrot	NRSPNPPP
V food()   cauliflower	PLVPNPPP
V food()   cheese	OTQQKPPP
V food()   cherry	LVMPRPPP
V food()   choy	PSPPMPPP
V food()   cold	NRMPTPPP
V food()   consult	TLPPPPPP
V food()   cream	PSRPKPPP
V food()   crunch	PPUPKPPP
V food()   curry	MTPPPPPP
V food()   custard	PNNPUPPP
V food()   date	RNOPRPPP
V food()   day	QOPPPPPP
V food()   dinner	MUPPOPPP
V food()   dip	PTPPLPPP
V food()   doughnut	PMMPVPPP
V food()   dressing	PQRPMPPP
V food()   durian	TMPPPPPP
V food()   eating	QOPPPPPP
V food()   edamame	OTLPPPPP
V food()   fish	PPVPKPPP
V food()   for	RQQPLPPP
V food()   from	KTMPUPPP
V food()   full	KTPPPPPP
V food()   garlic	RVONKPPP
V food()   green	OSSPJPPP
V food()   haldi	TLPPPPPP
V food()   herb	PPLPTPPP
V food()   hike	RNPPPPPP
V food()   honey	NUPPMPPP
V food()   i	JWPPPPPP
V food()   just	JVPPPPPP
V food()   kid	SKOPSPPP
V food()   kimbap	TLPPPPPP
V food()   kimchi	MUPPNPPP
V food()   leaf	PLOPUPPP
V food()   lettuce	QTQPJPPP
V food()   lunch	LVPPOPPP
V food()   market	JVPPPPPP
V food()   mask	VLNPPPPP
V food()   me	TMOPPPPP
V food()   milk	JOLQZPPP
V food()   mint	NUPPNPPP
V food()   nail	UKPPPPPP
V food()   next	RNPPPPPP
V food()   noodle	OQSPNPPP
V food()   nut	OUNPMPPP
V food()   o	PLWPMPPP
V food()   oat	PGQPYPPP
V food()   olive	PSUPJPPP
V food()   once	JSPSPPPP
V food()   orange	QSOPLPPP
V food()   out	JWPPPPPP
V food()   oyster	QTOPLPPP
V food()   pasta	MRLPUPPP
V food()   pea	PUOPLPPP
V food()   peach	KVPPPPPP
V food()   pepper	NRXPIPPP
V food()   pesto	NTOPOPPP
V food()   pork	MPXPLPPP
V food()   pot	TLSPMPPP
V food()   prince	POUPLPPP
V food()   ranch	PUOPKPPP
V food()   rasam	PLTPQPPP
V food()   rice	OVLPQOPP
V food()   run	SLSPNPPP
V food()   sabrina	UNMPPPPP
V food()   sabzi	PKUPOPPP
V food()   salsa	OQSPMPPP
V food()   sandwich	SJOPTPPP
V food()   sauce	PXPPIPPP
V food()   sausage	PLUPOPPP
V food()   seed	OTSPKPPP
V food()   seltzer	PPKPTPPP
V food()   small	PTJPRPPP
V food()   smoothy	PJLPZPPP
V food()   soda	PQJPUPPP
V food()   soup	NUNPPPPP
V food()   sugar	OWMRKPPP
V food()   sweet	OUPPLPPP
V food()   tamagoyaki	TLQPPPPP
V food()   tau	PTKQPPPP
V food()   tea	PSOPOPPP
V food()   thin	PUPPKPPP
V food()   today	SLPPQPPP
V food()   tofu	OSPPNPPP
V food()   trimming	OPMPTPPP
V food()   tutorial	TLPPPPPP
V food()   up	LSOPRPPP
V food()   us	VJPPPPPP
V food()   vista	UKPPPPPP
V food()   walk	TLPPPPPP
V food()   was	ULPOPPPP
V food()   weekend	RNPPPPPP
V food()   work	UKRPNPPP
V food()   wrap	ONMPVPPP
V food()   \u5b8c	VPOPKPPP
V food()  ^ ^	SOOPQOOO
V food()  and a	IXOPPPPP
V food()  and aunitslice	PLRPRPPP
V food()  colon #02	TLQPPPPP
V food()  comma a	ULOPPPPP
V food()  comma aunitcup	KQTPPPPP
V food()  comma egg	RPJPSPPP
V food()  stop a	YIPPNPPP
V food()  stop just	RNPPPPPP
V food()  with #unitslice	KSPPRPPP
V food()  with cucumber	MSPPPPPP
V food()  with repeat	XHPPPPPP
V food() ^ ^ ^	PRQRQONO
V food() and  #exactg	KURPMPPP
V food() and  a	VNLPPPPP
V food() and  baguette	RLOPTPPP
V food() and  came	VJPPPPPP
V food() and  corn	PSMPPPPP
V food() and  egg	OMVOOPPP
V food() and  for	OTNPPPPP
V food() and  had	QPPPPPPP
V food() and  juice	PRVPHPPP
V food() and  latte	OQOPQPPP
V food() and  rice	NSTPLPPP
V food() and  roll	KUOPQPPP
V food() and  sauce	PPTPLPPP
V food() and ^ ^	ORTQKPPP
V food() and comma #w0half	POSPOPPP
V food() and comma a	MPUPNPPP
V food() colon  dog	SMPPPPPP
V food() colon ^ ^	OOPPSPPP
V food() comma  #exactg	PTLPQPPP
V food() comma  beet	NPUPMPPP
V food() comma  coconut	PJVPPPPP
V food() comma  fry	MUNQPPPP
V food() comma  noodle	PPNPRPPP
V food() comma  stuck	TLPPPPPP
V food() comma  was	MSOPRPPP
V food() comma and a	JRUOPPPP
V food() comma and mozzarella	POVPKPPP
V food() stop  egg	NRLSRPPP
V food() stop  had	JWPPPPPP
V food() stop ^ ^	TMPPPPPP
V food() with  again	VJPPPPPP
V food() with  bread	NOOPTPPP
V food() with  egg	KSOPSPPP
V food() with  face	VKOPPPPP
V food() with  lol	UOPMPPPP
V food() with  pod	UKPPPPPP
V food() with  room	NRPPPPPP
V food() with  strawberry	JVPPPPPP
V food() with ^ ^	OTOPOPPP
V food() with and a	JVPPPPPP
V food() with and i	LTPPPPPP
V food() with stop a	UKPPPPPP
V food() with stop i	JVPPPPPP
V food(-   #01	QVLPNPPP
V food(-   #02	NWLPOPPP
V food(-   #unitbowl	PVNPKPPP
V food(-   #unitscoop	POUPLPPP
V food(-   #unitteaspoon	PTMPPPPP
V food(-   #w1	SJSPPPPP
V food(-   at	OQNQRPPP
V food(-   bagel	OKOPXPPP
V food(-   bean	POTPMPPP
V food(-   bowl	NLQPUPPP
V food(-   broccoli	PLWPNPPP
V food(-   brown	RMUPLPPP
V food(-   candle	WIPPPPPP
V food(-   caper	PWNPKPPP
V food(-   cheese	PUNOOPPP
V food(-   chicken	PQUPJPPP
V food(-   crunch	PQSPLPPP
V food(-   cucumber	PTMPOPPP
V food(-   easy	PUMPOPPP
V food(-   flavored	PMZPJPPP
V food(-   fog	VJPPPPPP
V food(-   from	LYMPOPPP
V food(-   iced	PTNPOPPP
V food(-   ikan	PJXPNPPP
V food(-   is	VJPPPPPP
V food(-   just	SMPPPPPP
V food(-   latte	PMOPUPPP
V food(-   noodle	PONPTPPP
V food(-   omelette	PTOPNPPP
V food(-   onion	PMTPPPPP
V food(-   pie	NMVPOPPP
V food(-   plan	UKPPPPPP
V food(-   pork	PNTPNPPP
V food(-   raisin	PIWPPPPP
V food(-   raspberry	PUMPNPPP
V food(-   sandwich	PMNPUPPP
V food(-   strawberry	PTPPLPPP
V food(-   tea	RGNPYPPP
V food(-   teh	PIPPWPPP
V food(-   walnut	PPLPTPPP
V food(-   while	WLOPPPPP
V food(-   yogurt	PMOPTPPP
V food(-  and #exactml	PLTPPPPP
V food(-  and #w1	KWNPPPPP
V food(-  and a	NPPPSPPP
V food(-  and i	XHPPPPPP
V food(-  and ketchup	OMTPPPPP
V food(-  and onion	PKOPWPPP
V food(-  comma had	MRSPNPPP
V food(-  comma mango	TMPPPPPP
V food(-  stop i	FZPPPPPP
V food(-  with chicken	POLPVPPP
V food(-  with egg	PQMPRPPP
V food(- and  admin	TMPPPPPP
V food(- and  from	VJPPPPPP
V food(- and ^ ^	QPTPLPPP
V food(- and comma i	VJPPPPPP
V food-)   #exactg	QQUPIPPP
V food-)   at	PNMPUPPP
V food-)   bean	PVOPKPPP
V food-)   broccoli	PXOPHPPP
V food-)   gravy	PSRPKPPP
V food-)   morning	QLPPSPPP
V food-)   naan	PVPPJPPP
V food-)   no	POTPMPPP
V food-)   poriyal	PUPPKPPP
V food-)   soup	PUPPKPPP
V food-)   whole	PPRPNPPP
V food-)  ^ ^	TQMPPPPP
V food-)  line #01	PPUPKPPP
V food--  ^ ^	OOUOOOOO
V food-- and ^ ^	QRQPLPPP
V food1   beef	IXPPPPPP
V food1   chicken	KUPPQPPP
V food1   living	KUPPPPPP
V food1   pesto	MTPPPPPP
V food1 ^ ^ ^	PPNPTPOO
V food1 with  milk	TPPPMPPP
V food2   #01	PWOPKPPP
V food2   #exactg	JWSPMPPP
V food2   #unitcup	LUPPPPPP
V food2   at	SNPPPPPP
V food2   cake	IXPPPPPP
V food2   chip	LUPPPPPP
V food2   corn	UKPPPPPP
V food2   custard	MSSPMPPP
V food2   energy	LTPPPPPP
V food2   up	LUOPPPPP
V food2   yogurt	MTRPMPPP
V food2  comma #exactg	LTOPQPPP
V food2 and ^ ^	LOUPQPPP
V food2 with  cream	NNUPOPPP
V food2 with ^ ^	UQPPKPPP
V food3   #01	NTOPOPPP
V food3   #02	OTOPNPPP
V food3   butter	UKPPPPPP
V food3   dinner	MUNPOPPP
V food3   figure	VNNPOPPP
V food3   milk	MUNPPPPP
V food3   salad	OVOPKPPP
V food3   sauce	SMSPMPPP
V food3   tea	ONOPUPPP
V food3   teng	VOMPNPPP
V food3  ^ ^	VNPOPOOO
V food3 and ^ ^	KOSPSPPP
V food3 comma ^ ^	NQLPVPPP
V measure   #05	TPRPMONP
V measure   at	KQPPRSPO
V measure   burrito	PPPPUMOP
V measure   cake	PNOPRSNP
V measure   cap	OLPPPVPP
V measure   cappuccino	NOPPOVNP
V measure   chicken	OOPPQSOP
V measure   coffee	MNPPUQNP
V measure   dal	NWPPPMPP
V measure   fry	PPPPNWMP
V measure   had	UPPPPKPP
V measure   latte	OOPPPVLP
V measure   meal	QSPPQKOP
V measure   potato	PPOPQSMP
V measure   protein	LVOPPOPP
V measure   rice	OPPPQ[GP
V measure   roasted	NOPPPUNP
V measure   seat	WPPPNMPP
V measure   small	TOPPRKOP
V measure   that	VNPPPLPP
V measure   wine	OYPPPHPP
V measure   without	OPPPOMUP
V measure   yogurt	VMPPPMPP
V measure  ^ ^	JPPOLTTR
V measure  and a	JOPPMWTP
V measure  stop logging	TOPPPMPP
V measure ^ ^ ^	NOPPQNSQ
V measure and ^ ^	PPOPOOUO
V measure with ^ ^	OORPMMUP
V measure()   #exactg	SQPPPLPP
V measure()   soup	PKPPPVPP
V measure()  ^ ^	OLPPOWQO
V measure(-  and a	KTPPQPPP
V milk(-  ^ ^	OVOPMPPP
V seller   latte	VJPPPPPP
V seller   nugget	WIPPPPPP
V seller  and a	MSPPPPPP
V seller(-   bar	UKPPPPPP
V unknown--   no	VPPPJPPP
V unknown1   coconut	LTPPPPPP
V unknown1   ham	NRPPPPPP
V unknown1   no	SPQPLPPP
V unknown1   spaghetti	KSPPRPPP
V unknown2   from	JVPPPPPP
V unknown2   layer	LTPPPPPP
V unknown2   tea	LQPPSPPP
V unknown2  ^ ^	MPSORPOO
V unknown3   #exactg	HWSPNPPP
V unknown3   #exactml	LUOPPPPP
V unknown3   #unitpack	JXOPOPPP
V unknown3   #w0half	LTPPPPPP
V unknown3   #w1	KPPPVPPP
V unknown3   a	TMPPOPPP
V unknown3   apple	UKPPPPPP
V unknown3   bakery	LUPPPPPP
V unknown3   by	SMPPPPPP
V unknown3   cheese	PSQPLPPP
V unknown3   chicken	JTPPSPPP
V unknown3   dressing	MPUPNPPP
V unknown3   frijole	KQTPPPPP
V unknown3   garlic	KUPPPPPP
V unknown3   had	KTPPRPPP
V unknown3   juice	MSPPQPPP
V unknown3   latte	JTPPSPPP
V unknown3   milk	RISPQPPP
V unknown3   my	RPPPOPPP
V unknown3   restaurant	IWPPPPPP
V unknown3   smoothy	MTPPPPPP
V unknown3   soda	MTPPOPPP
V unknown3   strawberry	VMPPNPPP
V unknown3   toast	UKPPPPPP
V unknown3   vegetable	VJPPPPPP
V unknown3   was	ULPPPPPP
V unknown3  ^ ^	RNPQQPOP
V unknown3  line #exactg	MSPPPPPP
V unknown3  with #01	KUPPPPPP
V unknown3  with \u73cd\u73e0	MOOPUPPP
V unknown3 and ^ ^	NNTPQPPP
V unknown3 with  chocolate	WNOPLPPP
V unknown3 with  egg	JSORSPPP
Vand #unit  ^ ^	POPPPSOP
Vand #w0  ^ ^	OOMPOXOO
Vand #w1   beer	NPPPPSPP
Vand a   egg	UPPPPKPP
Vand a   that	WPPPPIPP
Vand a   water	WPPPPIPP
Vand a  ^ ^	KPPPOXPP
Vand a  and a	KPPPPUPP
Vand aunit  ^ ^	NOOPOVOP
Vand chatter  ^ ^	IWTPNPPP
Vand chatter with ^ ^	SPNPPPPP
Vand detail   milk	NVPPLPPP
Vand detail   tea	OWOPKPPP
Vand detail  ^ ^	OTVOJOOO
Vand detail  comma medium	LPPPTPPP
Vand detail comma ^ ^	MMRPUPPP
Vand detail with ^ ^	VPKPPPPP
Vand detail(-   at	PTPPLPPP
Vand detail(-   bean	PMPPSPPP
Vand detail(-   pepper	PLOPUPPP
Vand detail(-   pita	PLPPTPPP
Vand detail(-   salad	PJPPVPPP
Vand detail(-   soup	PLPPTPPP
Vand detail(-  ^ ^	OVUOHOOP
Vand energy  ^ ^	PPPPNVMO
Vand food()   #exactg	PLPPUPPP
Vand food()   bread	PLPPTPPP
Vand food()   roll	PIPPXPPP
Vand food()   sandwich	PKOPWPPP
Vand food()   soup	PWOPJPPP
Vand food()   wait	UPLPPPPP
Vand food() colon ^ ^	PTPPMPPP
Vand food() comma ^ ^	PMOPTPPP
Vand food() stop ^ ^	NRTPMPPP
Vand food() with  sauce	PKQPTPPP
Vand food() with ^ ^	RQRPLPPP
Vand food() with comma #exactg	PLPPTPPP
Vand food(-   at	PVPPJPPP
Vand food(-   curry	PNOPSPPP
Vand food(-   risotto	PMPPSPPP
Vand food(-   soup	PNNPUPPP
Vand food(-  ^ ^	OWRQJOOO
Vand food(-  comma #exactg	PKOPUPPP
Vand food(-  comma no	PJOPWPPP
Vand food-) with ^ ^	PURPJPPP
Vand food1  ^ ^	MUQPNPPP
Vand food3 ^ ^ ^	QNTPOPOP
Vand measure  ^ ^	OOQPMVOP
Vand unknown2  ^ ^	TOOPOPPP
Vand unknown3  ^ ^	UKRPOPPP
Vand unknown3 ^ ^ ^	OOUPNPPP
Vcolon #02  ^ ^	SPPPPJSP
Vcolon #exact  comma #exactml	PPPPPRNP
Vcolon detail  comma light	PPMPSPPP
Vcolon detail stop ^ ^	NPOPSPPP
Vcolon food() and stop no	PPOPRPPP
Vcolon food() comma  egg	NPRPPPPP
Vcolon food() comma comma lime	WMLPPPPP
Vcomma #0/00  ^ ^	MOOPOTSO
Vcomma #02  ^ ^	JOPPPOWR
Vcomma #02  comma #02	SPPPPKSP
Vcomma #exact ^ ^ ^	OOOPOMUR
Vcomma #unit  ^ ^	NNTPOUMO
Vcomma #unit ^ ^ ^	NPOPPMTS
Vcomma #unit comma ^ ^	PPPPPMMV
Vcomma #w0   #w0half	XPPPOJPP
Vcomma #w0   for	OPPPSNMR
Vcomma #w1   #w1	VPPPPJPP
Vcomma a  and a	KPPPPVPP
Vcomma chatter   mix	JPQPUPPP
Vcomma chatter   temperature	JPVPPPPP
Vcomma chatter  ^ ^	POUPNPPP
Vcomma chatter  comma #exactg	HPOPYPPP
Vcomma chatter  comma fat	PPMPSPPP
Vcomma chatter comma  was	LPTPPPPP
Vcomma chatter with comma cheese	NPPPSPPP
Vcomma detail   #exactg	PWKPOPPP
Vcomma detail   dinner	KPLPZPPP
Vcomma detail   from	VPMPMPPP
Vcomma detail   over	ONVPMPPP
Vcomma detail   vegetable	OOKPXPPP
Vcomma detail  colon koya	PPLPUPPP
Vcomma detail ^ ^ ^	MNRPTPPP
Vcomma detail and  eaten	PPUPLPPP
Vcomma detail and ^ ^	QPSPLPPP
Vcomma detail comma  added	OPJPYPPP
Vcomma detail comma  my	OPVPKPPP
Vcomma detail comma  was	OPJPXPPP
Vcomma detail comma comma sweetened	MPOPTPPP
Vcomma detail with  water	MPUPNPPP
Vcomma detail with and margarine	OPLPWPPP
Vcomma detail with comma coconut	PPMPSPPP
Vcomma detail() with  milk	PONPTPPP
Vcomma detail(-   #exactg	PWMPMPPP
Vcomma detail(-   #w1	PKUPPPPP
Vcomma detail(-   energy	PUMPOPPP
Vcomma detail(-   over	PLUPPPPP
Vcomma food()   cheese	LOUPPPPP
Vcomma food()   coated	PNNPTPPP
Vcomma food()   for	SNNPRPPP
Vcomma food()   whole	VLNPPPPP
Vcomma food()  ^ ^	QQRONPPP
Vcomma food()  and bottom	PONPTPPP
Vcomma food()  comma #02	PUKPPPPP
Vcomma food()  comma #exactg	OXIOPPPP
Vcomma food()  comma chicken	PUMPOPPP
Vcomma food()  comma fat	PONPTPPP
Vcomma food()  with egg	PMTPOPPP
Vcomma food()  with soy	PMTPPPPP
Vcomma food() and  baguette	PMNPVPPP
Vcomma food() and  filled	PPLPTPPP
Vcomma food() and  filling	PMUPNPPP
Vcomma food() and  sugar	PMUPOPPP
Vcomma food() and ^ ^	MSSPNPPP
Vcomma food() and comma #exactg	PONPSPPP
Vcomma food() and comma homemade	PNKPWPPP
Vcomma food() and comma wholemeal	PNNPTPPP
Vcomma food() and with ciabatta	PMWPLPPP
Vcomma food() comma  sauce	PLPPUPPP
Vcomma food() comma comma #exactg	PIPPWPPP
Vcomma food() with  icing	PPKPUPPP
Vcomma food() with ^ ^	NSOPPPPP
Vcomma food() with comma cheese	PPMPSPPP
Vcomma food(-   #exactg	P]GPMPPP
Vcomma food(-   #unittablespoon	PVLPPPPP
Vcomma food(-   #w1	PJVPPPPP
Vcomma food(-   energy	OZIPOPPP
Vcomma food(-   for	NPNPUPPP
Vcomma food(-   under	PMUPNPPP
Vcomma food(-   wrapped	PLTPPPPP
Vcomma food(-  comma #02	PUNPNPPP
Vcomma food(-  comma a	OYJPNPPP
Vcomma food(-  with a	OHYPPPPP
Vcomma food(-  with side	PWJPPPPP
Vcomma food(-  with wheat	PNKPWPPP
Vcomma food1  ^ ^	WMOPNPOP
Vcomma food2  comma a	PULPOPPP
Vcomma food2 ^ ^ ^	MNSPSPPP
Vcomma food2 comma ^ ^	NOTPPPPP
Vcomma food3   style	OONPUPPP
Vcomma food3 ^ ^ ^	NNOPUPPP
Vcomma measure   energy	VPPPMOOP
Vcomma measure  ^ ^	LOPOPSOU
Vcomma measure comma ^ ^	NPRPUNLP
Vcomma unknown1   fat	MPPPTPPP
Vcomma unknown1   salt	LPPPUPPP
Vcomma unknown1  comma which	LPPPTPPP
Vcomma unknown2 ^ ^ ^	MOUPOPPP
Vcomma unknown2 and ^ ^	KPUPPPPP
Vline #02  ^ ^	MPPPPTPP
Vline #02 stop  #exactg	UPPPPMOP
Vline food()  ^ ^	OSMPSPPP
Vline food() ^ ^ ^	OSQPOPPP
Vline food(-   #exactg	PTNPOPPP
Vline measure  ^ ^	NOOPOWNP
Vline unknown3 ^ ^ ^	MUOPOPPP
Vstop #w0   a	OPPPPUMO
Vstop #w1  ^ ^	LPPPPNWP
Vstop aunit  ^ ^	OPPPPTNP
Vstop detail(-  ^ ^	SSKPOPPP
Vstop energy ^ ^ ^	PPPPPPMT
Vstop food()  ^ ^	RUJOQPPP
Vstop food()  and a	LVOPOPPP
Vstop food() ^ ^ ^	NSNPRPPP
Vstop food() with ^ ^	OVKPPPPP
Vstop food(-  ^ ^	OTKPRPPP
Vwith #02  ^ ^	UPPPPMOP
Vwith #unit ^ ^ ^	UOPPPQMN
Vwith a   base	WPPPOJPP
Vwith a   egg	KPPPOWPP
Vwith a   glass	UPPPPLPP
Vwith a   roll	JPPPQUPP
Vwith a   salt	WPPPPJPP
Vwith a  ^ ^	KPOPTSOP
Vwith aunit   pickle	RPPPPNPP
Vwith aunit  ^ ^	MOOPPVOP
Vwith aunit  and a	IPPPPWPP
Vwith aunit ^ ^ ^	SPPPSMNP
Vwith chatter   rice	MPTPOPPP
Vwith chatter ^ ^ ^	UMRONPOO
Vwith chatter with ^ ^	PPNPSPPP
Vwith detail   dressing	PPLPTPPP
Vwith detail   pork	JTRPPPPP
Vwith detail  and #02	TQKPPPPP
Vwith detail  and a	LYMPOPPP
Vwith detail  and lime	POSPOPPP
Vwith detail  comma thin	MPPPTPPP
Vwith detail(-   fry	PTMPPPPP
Vwith detail(-   paste	PMSPPPPP
Vwith detail(-   type	PPJPWPPP
Vwith detail(-  and raisin	PSMPPPPP
Vwith detail(-  comma #exactg	PMMPVPPP
Vwith detail(-  comma no	PUKPPPPP
Vwith detail(-  with a	PLUPOPPP
Vwith food()   a	OOUPMPPP
Vwith food()   account	VOKPPPPP
Vwith food()   butter	NTMPQPPP
Vwith food()   carrot	PJVPOPPP
Vwith food()   dinner	NNOPUPPP
Vwith food()   dip	OULPPPPP
Vwith food()   my	NUOPOPPP
Vwith food()   over	PULPPPPP
Vwith food()   rice	NPMPUPPP
Vwith food()   salad	PPLPTPPP
Vwith food()   sauce	NVKPQPPP
Vwith food()   weekend	SNOPPPPP
Vwith food()  ^ ^	ZNLPNPPP
Vwith food()  and a	KXNPPPPP
Vwith food()  and grated	PVKPPPPP
Vwith food()  comma #exactg	PJPPWPPP
Vwith food()  with my	WLNPOPPP
Vwith food() and  almond	OULPOPPP
Vwith food() and  apple	PMTPPPPP
Vwith food() and  at	OLUPOPPP
Vwith food() and  baked	OJWPOPPP
Vwith food() and  chip	PTLPPPPP
Vwith food() and  corn	PKVPPPPP
Vwith food() and  cracker	OTNPPPPP
Vwith food() and  egg	PSNPOPPP
Vwith food() and  filling	PLUPPPPP
Vwith food() and  from	SIUPPPPP
Vwith food() and  jelly	PVJPPPPP
Vwith food() and  pickle	PVJPPPPP
Vwith food() and  pork	PKUPPPPP
Vwith food() and  sister	ULOPPPPP
Vwith food() and  sugar	OXJPOPPP
Vwith food() and  tea	PTLPOPPP
Vwith food() and ^ ^	STNOMOOP
Vwith food() and comma #01	PIXPPPPP
Vwith food() and comma #02	PKVPPPPP
Vwith food() and comma #exactg	PIUPRPPP
Vwith food() and comma homemade	PPLPUPPP
Vwith food() and with a	PLUPPPPP
Vwith food() and with it	PKVPPPPP
Vwith food() comma  added	PPLPUPPP
Vwith food() comma  crust	PPKPUPPP
Vwith food() comma ^ ^	PIIP^PPP
Vwith food() comma and #exactg	PNRPPPPP
Vwith food() stop  had	ULPPPPPP
Vwith food(-   #exactg	PTOPNPPP
Vwith food(-   before	OTMPPPPP
Vwith food(-   cheese	PSNPPPPP
Vwith food(-   icing	PJVPPPPP
Vwith food(-   inside	PJVPPPPP
Vwith food(-   soup	PWJPOPPP
Vwith food(-  and #w0half	PVKPPPPP
Vwith food(-  and a	OXLPMPPP
Vwith food(-  and cheese	TKQPPPPP
Vwith food(-  and feta	PLTPPPPP
Vwith food(-  and gravy	PLTPPPPP
Vwith food(-  and horseradish	PVJPPPPP
Vwith food(-  comma #exactg	PKNPWPPP
Vwith food(-  comma baked	PLOPUPPP
Vwith food(-  with side	PTLPPPPP
Vwith food-) and ^ ^	PWQPIPPP
Vwith food--  and sweet	PUPPLPPP
Vwith food-- and  #exactg	PKPPUPPP
Vwith food2   powder	OTNPOPPP
Vwith food2  ^ ^	OQTONOOO
Vwith food2  comma #exactg	PMMPVPPP
Vwith food3  ^ ^	SVJPNPPP
Vwith measure  ^ ^	NNUPMSOO
Vwith measure  comma nondairy	OPOPTOPP
Vwith measure ^ ^ ^	ZOOONOMO
Vwith measure and colon 2%	OPMPUOPP
Vwith unknown1   vegetable	MPPPTPPP
Vwith unknown1 ^ ^ ^	UNOPOPOP
Vwith unknown2 ^ ^ ^	TNNOQPOO
Vwith unknown3  ^ ^	TRNONOOP
Vwith unknown3 and ^ ^	NOTPOPPP
Wfalse #0.00  food()	PTMPOPPP
Wfalse #0.00  food(-	PUMPOPPP
Wfalse #0.02  food()	OUNPOPPP
Wfalse #0.02  unknown3	MTPPPPPP
Wfalse #01  food()	QRROLPPP
Wfalse #01 with food()	PTMPPPPP
Wfalse #01size  food2	VLOPPPPP
Wfalse #02  #02	TPPPPPLP
Wfalse #02  chatter	OROPPPPP
Wfalse #02  chatter(-	LTOPRPPP
Wfalse #02  detail()	KXNPPPPP
Wfalse #02  food()	RSQOMOOO
Wfalse #02  unknown2	PTNPOPPP
Wfalse #02 colon #01	TPPPRKOP
Wfalse #02 with food(-	PTMPPPPP
Wfalse #02size  food()	OVKPPPPP
Wfalse #03  food(-	RISPQPPP
Wfalse #03 colon #02	UPPPPNMP
Wfalse #04  chatter	PMRPQPPP
Wfalse #04  food()	OOMPUPPP
Wfalse #04 colon detail	PPMPSPPP
Wfalse #exact  #02	QNPPPTNP
Wfalse #exact  #exact	TPPPPQLP
Wfalse #exact  #w2	PUPPPLPP
Wfalse #exact  detail(-	OSSONOOO
Wfalse #exact  food()	RTROLOOO
Wfalse #exact  food(-	OSTOMOOO
Wfalse #exact  food2	QPTOMOPO
Wfalse #exact  measure	PORONTPO
Wfalse #exact  measure(-	OYMOOOOO
Wfalse #exact  seller(-	NVOOOOOO
Wfalse #exact and food()	OXMPNPPP
Wfalse #exact and food(-	PUOPOPPP
Wfalse #exact colon food(-	PTMPPPPP
Wfalse #exact comma #unit	PPPPPTMP
Wfalse #exact comma detail	QTMPNPPP
Wfalse #exact comma food()	OQQPOPPP
Wfalse #exact line food()	PSOPOPPP
Wfalse #exact stop detail	MQSPOPPP
Wfalse #exact stop food(-	PTNPOPPP
Wfalse #unit  a	VPPPPJPP
Wfalse #unit  chatter()	LTVONOOO
Wfalse #unit  energy	OOPPPOUO
Wfalse #unit  food()	MUUOMOOO
Wfalse #unit  food(-	NPUOOOOO
Wfalse #unit  measure	QWOPOLMP
Wfalse #unit colon food()	PJVPOPPP
Wfalse #unit comma detail	UOMPNPPP
Wfalse #unit comma unknown2	VOMPPPPP
Wfalse #unit with detail(-	PMSPPPPP
Wfalse #unit with food()	QQOPOPPP
Wfalse #w0  #w1	UPPPPMNP
Wfalse #w0  food1	TKOPRPPP
Wfalse #w0 with unknown3	UNOPPPPP
Wfalse #w1  chatter	XKOPOPPP
Wfalse #w1  energy	PPPPUQMN
Wfalse #w1  food(-	MURPLPPP
Wfalse #w1  measure	LPPPPPUP
Wfalse #w1  unknown3	VKOPPPPP
Wfalse #w1 with food(-	PORPPPPP
Wfalse #w2  food(-	NURPLPPP
Wfalse #w2  unknown3	RLOPTPPP
Wfalse #w3  unknown3	UMOPOPPP
Wfalse #x2  detail	ONTPPPPP
Wfalse a  food()	TPQONOOO
Wfalse a  food3	MPUPPPOP
Wfalse a  measure()	NTPPPLRP
Wfalse a  seller	KVPPPPPP
Wfalse asize  detail	SKRPPPPP
Wfalse asize  food(-	MWMPPPPP
Wfalse asize  food2	UMOPPPPP
Wfalse aunit  #02	PTPPPLPP
Wfalse aunit  #w3	LQPPPPSP
Wfalse aunit  detail	TRNONPPP
Wfalse aunit  detail(-	PWMOOOOO
Wfalse aunit  food()	QVPNMOOO
Wfalse aunit  food(-	MXPONOOO
Wfalse aunit  food2	TRLPOPPP
Wfalse chatter  #04	NOOPOPTP
Wfalse chatter  #unit	ONOOPRPR
Wfalse chatter  #w5	VNPPPNOO
Wfalse chatter  a	NOOPOUQO
Wfalse chatter  chatter	LONPZOOO
Wfalse chatter  detail	NNNNZOOO
Wfalse chatter  energy	LOOPOTQR
Wfalse chatter  figure	PNOOUOPO
Wfalse chatter  food(-	ULQOQOOO
Wfalse chatter  food2	RNOPUOOO
Wfalse chatter  food3	RNROSOOO
Wfalse chatter  seller	WOOOOOOO
Wfalse chatter  unknown1	NNQOVOOO
Wfalse chatter colon detail	NTRPMPPP
Wfalse chatter colon food(-	LUQOOPPO
Wfalse chatter comma #01	OPPPPLUP
Wfalse chatter comma #02	ROPPPMRP
Wfalse chatter comma #unit	OOPPPQTN
Wfalse chatter comma chatter	WONOOOOP
Wfalse chatter comma food3	JURPOPPP
Wfalse chatter line food()	OUMPPPPP
Wfalse chatter stop food3	YNLOOPOP
Wfalse chatter with food2	MSSONOPP
Wfalse chatter with measure	SPOPPPOP
Wfalse chatter()  chatter(-	NLPTQPPP
Wfalse chatter()  food()	MONPVPPP
Wfalse chatter()  food(-	PJKSYPPP
Wfalse chatter(-  food-)	TOKOVOOO
Wfalse chatter(-  food--	ONMOXOOO
Wfalse chatter--  food-)	PKSPRPPP
Wfalse detail  #05	NOOPPPPU
Wfalse detail  #unit	QRQPOMRO
Wfalse detail  #w0	LOUPPQQN
Wfalse detail  a	MOPPQQSP
Wfalse detail  aunit	LOPPPOWO
Wfalse detail  chatter	MQOPTPPP
Wfalse detail  detail	IQMPZPOO
Wfalse detail  detail()	OPLPXPOP
Wfalse detail  detail(-	NMJO]POP
Wfalse detail  food()	KT?MiOOO
Wfalse detail  food(-	ONIO^OOO
Wfalse detail  food1	MOOPWPOP
Wfalse detail  food2	ITJO\\OOP
Wfalse detail  food3	JSLPXPOP
Wfalse detail  measure	OPMOSNTO
Wfalse detail  unknown3	KMQOXPPP
Wfalse detail and chatter	KPRPSPPP
Wfalse detail and detail	NNMOYPPP
Wfalse detail and food()	PUMPOPPP
Wfalse detail and food2	OPOPSPPP
Wfalse detail colon detail	NPJPYPPP
Wfalse detail colon food(-	POIPXPPP
Wfalse detail colon food3	OPMPUPPP
Wfalse detail comma #exact	LPPPPQVM
Wfalse detail comma chatter	OOOOUPPP
Wfalse detail comma detail	OPLPWOOO
Wfalse detail comma detail()	RNMPTPPP
Wfalse detail comma food()	SUHPPPPP
Wfalse detail comma food3	SOMPQPPP
Wfalse detail comma measure	MPRPVNPO
Wfalse detail line food()	PVJPPPPP
Wfalse detail stop #exact	OPPPPOTN
Wfalse detail stop food()	PPMPTPPP
Wfalse detail with chatter	VPLPOPPP
Wfalse detail with detail(-	PNSPOPPP
Wfalse detail with food()	MLSOWOOO
Wfalse detail with food(-	PKTPRPPP
Wfalse detail with food3	NOUPOPPP
Wfalse detail with unknown3	JOWPPPPP
Wfalse detail()  detail	IXQPNPPP
Wfalse detail()  detail(-	OSJPUPPP
Wfalse detail()  food()	LNDOdPPP
Wfalse detail()  food2	OOKPYPPP
Wfalse detail()  food3	OOMPUPPP
Wfalse detail() and detail	NOMPWPPP
Wfalse detail() and food()	PPMPSPPP
Wfalse detail() comma detail	POJPWPPP
Wfalse detail() with detail(-	PNNPTPPP
Wfalse detail(-  detail--	OOMOYOOO
Wfalse detail(-  food-)	LWHN\\ONO
Wfalse detail(-  food--	PNLOZOOO
Wfalse detail(- and food-)	PKPPVPPP
Wfalse detail--  food-)	OMRPSPPP
Wfalse energy  #exact	UPPPPKPP
Wfalse energy  aunit	TPPPPPMP
Wfalse energy  food()	MXJPRPPP
Wfalse energy  unknown3	ULPPPPPP
Wfalse energy comma food()	NXKPOPPP
Wfalse energy comma food(-	PUMPOPPP
Wfalse energy line food()	OUMPOPPP
Wfalse energy line food3	UMOPOPPP
Wfalse figure  chatter	LPROUPPP
Wfalse figure  figure	JWPPPPPP
Wfalse figure  food3	ZLMOOPPP
Wfalse figure  measure	JPPPPSSP
Wfalse figure  unknown1	LOPPVPPP
Wfalse figure  unknown3	SMNOUOPP
Wfalse food()  #0/00	PPRPLPSO
Wfalse food()  #01	OPPPMQTP
Wfalse food()  #04	SPRPLMSP
Wfalse food()  #05	QONPNPVO
Wfalse food()  #unit	POPOMOVP
Wfalse food()  #w1size	PPPPNLWP
Wfalse food()  #x1	OPOPOPTP
Wfalse food()  a	TPPPPMOP
Wfalse food()  asize	MPPPOMXP
Wfalse food()  aunit	NPOPNRUN
Wfalse food()  chatter	]OQOGOOO
Wfalse food()  chatter()	XMNPNPPP
Wfalse food()  chatter(-	RLPOTPOP
Wfalse food()  detail	XOSQGOOO
Wfalse food()  detail(-	PQSPNPOP
Wfalse food()  energy	OPQPNQQP
Wfalse food()  figure	[NOPIPOP
Wfalse food()  food()	OOUNROOO
Wfalse food()  measure()	RNOOWOLO
Wfalse food()  unknown1	YPROGOOO
Wfalse food()  unknown2	WOOONOOO
Wfalse food()  unknown3	UNRQLOOO
Wfalse food() and #unit	OOOPPWMO
Wfalse food() and aunit	ROOOOUOO
Wfalse food() and chatter	UPQOMOOO
Wfalse food() and detail	USLONPPP
Wfalse food() and detail()	NSTPLPPP
Wfalse food() and detail(-	OLPOWOPP
Wfalse food() and energy	PPPPNVMO
Wfalse food() and food()	QMQQSOOO
Wfalse food() and food(-	PLSQSOOO
Wfalse food() and food3	ROTPLPPP
Wfalse food() and measure	WORPLNOO
Wfalse food() and unknown2	XNNPMPPP
Wfalse food() colon #01	LPOPMQWP
Wfalse food() colon detail	TNTPJPPP
Wfalse food() colon energy	PPOPPNVN
Wfalse food() colon food()	MPYOLPOP
Wfalse food() colon food(-	OLZPKPPP
Wfalse food() colon food2	TOSPLPPP
Wfalse food() colon food3	NNRPSPPP
Wfalse food() colon seller	LOOPWPPP
Wfalse food() comma #02	QPOPOQJV
Wfalse food() comma #exact	OPOPPONV
Wfalse food() comma #unit	POQPOQMT
Wfalse food() comma #w2	ONPPOUKT
Wfalse food() comma chatter	UNQOPOOO
Wfalse food() comma chatter(-	OUQONOOO
Wfalse food() comma detail	POWOLOOO
Wfalse food() comma detail()	QLXONOOO
Wfalse food() comma food()	QMXNPOOO
Wfalse food() comma food(-	PPUONOOO
Wfalse food() comma food1	VMOOPOOO
Wfalse food() comma food3	SQVOIOOO
Wfalse food() comma measure	ONSOMWLQ
Wfalse food() comma measure(-	OOUPNPPP
Wfalse food() comma unknown1	SOPPOPPP
Wfalse food() comma unknown3	RKWPNPPP
Wfalse food() line detail	OXLPNPPP
Wfalse food() stop #unit	OOOPPMUR
Wfalse food() stop #w0	OOOPOSPQ
Wfalse food() stop chatter	WMPONPOO
Wfalse food() stop detail	UOOQLPPP
Wfalse food() stop detail(-	OWNPLPPP
Wfalse food() stop food()	OWMPMPPP
Wfalse food() stop food(-	OYKPNPPP
Wfalse food() stop unknown1	WOOOMOOO
Wfalse food() stop unknown3	WKOPOPPP
Wfalse food() with #02	MPOPPUOP
Wfalse food() with #w1	NOOPPUOP
Wfalse food() with a	LPOPTSOP
Wfalse food() with asize	VPRPPJOP
Wfalse food() with chatter	VNNOQOOO
Wfalse food() with detail	POTOPOOO
Wfalse food() with detail()	SPNPPPPP
Wfalse food() with food()	SPTONOOO
Wfalse food() with food3	SNTONOOO
Wfalse food() with measure	SNTOLTMO
Wfalse food() with unknown2	WNROMOOO
Wfalse food(-  chatter--	PNLOZOOO
Wfalse food(-  detail--	NNOOXOOO
Wfalse food(-  food-)	TPNNXNMN
Wfalse food(-  food--	QNPOVONO
Wfalse food(-  measure--	OOOOVOOO
Wfalse food(- and food--	NINO^OOO
Wfalse food-)  #01	PPPPNMVP
Wfalse food-)  #02	QPPPOSNP
Wfalse food-)  #03	TPPPKQQP
Wfalse food-)  #04	QOSPOMQP
Wfalse food-)  #unit	OOQONNWO
Wfalse food-)  #w2	UROPPRHP
Wfalse food-)  chatter	_RROBOOO
Wfalse food-)  chatter(-	RSSOIPOP
Wfalse food-)  detail	UQUPGPOO
Wfalse food-)  detail()	NTTPKPPP
Wfalse food-)  detail(-	PRSPLPPP
Wfalse food-)  energy	OPOOPLVP
Wfalse food-)  figure	VOOPMPOP
Wfalse food-)  food()	ORXOKPOO
Wfalse food-)  food(-	PSRPLPOP
Wfalse food-)  food1	URMPNPOP
Wfalse food-)  food2	VPPOMOOO
Wfalse food-)  food3	YRUPAPPP
Wfalse food-)  measure	PPPOHOYO
Wfalse food-)  unknown1	[OSOGOOO
Wfalse food-)  unknown2	XSPOHPOO
Wfalse food-)  unknown3	[OPOIPOO
Wfalse food-) and #02	NPPPOUNP
Wfalse food-) and #w2	NOPPOUQO
Wfalse food-) and aunit	WPPPOKOP
Wfalse food-) and chatter	WQPOKOOO
Wfalse food-) and chatter(-	OOQPRPPP
Wfalse food-) and detail	SUPOKOPP
Wfalse food-) and detail(-	OPOPSOOP
Wfalse food-) and food()	PUOOOOOO
Wfalse food-) and measure	MTQPOSNO
Wfalse food-) and unknown2	WOOPNOPP
Wfalse food-) colon chatter	WPNONPOO
Wfalse food-) colon detail(-	PNTPOPPP
Wfalse food-) colon energy	PPPPPOWL
Wfalse food-) colon food()	PNUOOPPP
Wfalse food-) colon food(-	OMUPPPPP
Wfalse food-) comma #02	ROPPOWIP
Wfalse food-) comma #unit	POOOONNW
Wfalse food-) comma a	NPPPOPUP
Wfalse food-) comma chatter	YOMOMOOO
Wfalse food-) comma detail(-	OUQPLPPP
Wfalse food-) comma food()	PSTOLOOO
Wfalse food-) comma food2	POTPOPPP
Wfalse food-) comma measure	RONOQMUO
Wfalse food-) comma unknown2	UPOPOPPP
Wfalse food-) comma unknown3	OVOONOOO
Wfalse food-) line chatter(-	OTOPOOPP
Wfalse food-) line detail(-	OVNONOOO
Wfalse food-) line food(-	PSQPNPPP
Wfalse food-) stop #02	OOPPPTNP
Wfalse food-) stop chatter	WOLPOPPP
Wfalse food-) stop chatter(-	OUOPMPPP
Wfalse food-) stop food()	PQUOMOOO
Wfalse food-) stop food(-	OVPOMPPP
Wfalse food-) stop unknown2	MOVPOPPP
Wfalse food-) stop unknown3	KZOOOPOO
Wfalse food-) with #exact	PPOPPVMP
Wfalse food-) with #unit	OOOPPYLO
Wfalse food-) with aunit	QOOOQSOO
Wfalse food-) with chatter	VNOOPOOO
Wfalse food-) with chatter(-	RTNONOPP
Wfalse food-) with detail(-	OOTOOOPP
Wfalse food-) with food()	RPVONNOO
Wfalse food-) with food1	SKUPNPPP
Wfalse food-) with food3	XIPOQOOO
Wfalse food-) with measure	SOROQONO
Wfalse food-) with unknown1	VOOPMPPP
Wfalse food-) with unknown2	XONPMPPP
Wfalse food-) with unknown3	VJUONOOO
Wfalse food--  food-)	QNSOTONO
Wfalse food--  food--	QUMPMPPP
Wfalse food-- with detail--	PTSPLOPP
Wfalse food1  chatter	KOOPXPPP
Wfalse food1  detail	OLNPXPPP
Wfalse food1  detail()	TNOPRPPP
Wfalse food1  detail(-	SMLPTPPP
Wfalse food1  food()	SJLOYPPP
Wfalse food1  food(-	OONPUPPP
Wfalse food1  measure	TOPPRKQP
Wfalse food1  unknown2	KPOPWPPP
Wfalse food1  unknown3	MQOPUPOP
Wfalse food1 colon food()	PPJPVPPP
Wfalse food2  #exact	PPPPOLUP
Wfalse food2  #unit	POOPQKYM
Wfalse food2  detail()	OMMPXPPP
Wfalse food2  food()	OONOWPOP
Wfalse food2  food2	KPNOYPOP
Wfalse food2  food3	OQNOTPPP
Wfalse food2  measure	QONPUPNO
Wfalse food2  unknown2	MOOPVPPP
Wfalse food2  unknown3	MKROWPPP
Wfalse food2 and detail	MMPPVPPP
Wfalse food2 and food()	RGQPWPPP
Wfalse food2 and food2	OMTPQPPP
Wfalse food2 comma #unit	PPPPPPVJ
Wfalse food2 comma food()	OJSPTPPP
Wfalse food2 comma food1	JPOPXPPP
Wfalse food2 comma food2	RNLPUOPP
Wfalse food2 comma food3	OOMPVPPP
Wfalse food2 with detail	NWNPNPPP
Wfalse food2 with food()	NITPVPPP
Wfalse food3  #01	QPPPRSJP
Wfalse food3  #02	OPSPTMMP
Wfalse food3  #unit	TOSPOISO
Wfalse food3  chatter(-	NNPPUPPP
Wfalse food3  detail	SMOORPPP
Wfalse food3  detail()	NONPUPPP
Wfalse food3  food()	PLNOWPPP
Wfalse food3  food2	RNKPWPPP
Wfalse food3  food3	PMLOZOOO
Wfalse food3  measure	NPQPTRLO
Wfalse food3  unknown3	KLOP[PPP
Wfalse food3 colon #01	OPPPWKOP
Wfalse food3 colon food3	OONPTPPP
Wfalse food3 comma food()	OHXPQPPP
Wfalse food3 comma food2	OOMPVPPP
Wfalse food3 stop food()	VHSPPPPP
Wfalse food3 with food()	OLXPNPPP
Wfalse measure  #02	PPPPURJP
Wfalse measure  #03	NPPPWOMP
Wfalse measure  #w1	TPPPPNOP
Wfalse measure  detail(-	NRLPVPPP
Wfalse measure  food(-	OMPPUPPP
Wfalse measure  food3	KYNPOPPP
Wfalse measure  measure	PONONORS
Wfalse measure  measure()	PLOOMRSS
Wfalse measure  unknown3	MPMPWPPP
Wfalse measure()  #exact	OPPPPSKS
Wfalse measure()  detail	PTLPPPPP
Wfalse measure()  food()	PRVPIPPP
Wfalse measure()  food(-	PLWPMPPP
Wfalse measure()  unknown3	TKMPTPPP
Wfalse measure(-  food-)	QLHO\\POP
Wfalse measure--  food-)	OMMPWPPP
Wfalse milk()  food()	NHOP[PPP
Wfalse milk()  food(-	PMPPSPPP
Wfalse milk(-  milk-)	ONOOWOOO
Wfalse seller  #05	MOOPVPOP
Wfalse seller  #w0	MPPPPMWO
Wfalse seller  chatter	LOPPVPPP
Wfalse seller  chatter(-	OMOPUPPP
Wfalse seller  detail	NKJP^PPP
Wfalse seller  detail(-	PJNPXPPP
Wfalse seller  food()	LIPP\\PPP
Wfalse seller  food(-	PGPPZPPP
Wfalse seller  food1	MPPPTPPP
Wfalse seller  food2	NNMPWPPP
Wfalse seller  food3	NKQPWPPP
Wfalse seller  measure	KOOPYQMP
Wfalse seller  measure(-	PMOPTPPP
Wfalse seller  unknown1	KPPPVPPP
Wfalse seller  unknown2	KPPPUPPP
Wfalse seller  unknown3	LNOPXPPP
Wfalse seller()  food()	POKPUPPP
Wfalse seller()  unknown1	MPPPSPPP
Wfalse unknown--  food-)	JPPXOPPP
Wfalse unknown1  #01	UPPOVJLP
Wfalse unknown1  #02	PPPOVOLP
Wfalse unknown1  #w2	QPPPPSLP
Wfalse unknown1  a	UPPPRJPP
Wfalse unknown1  chatter	LOPTRPPP
Wfalse unknown1  detail	NPKWQPPP
Wfalse unknown1  detail()	VLPPOPPP
Wfalse unknown1  detail(-	PLI\\OPPP
Wfalse unknown1  food()	TIG]QPOP
Wfalse unknown1  food(-	TFK\\PPPP
Wfalse unknown1  food2	KNNXPPPP
Wfalse unknown1  food3	KONYOPPP
Wfalse unknown1  measure	RRORSKNP
Wfalse unknown1  unknown3	KOOXPPPP
Wfalse unknown1 comma food()	TQKPPPPP
Wfalse unknown1 stop #01	QPPPTLOP
Wfalse unknown1 stop detail(-	PLPPUPPP
Wfalse unknown1 with food()	YMLOOPPP
Wfalse unknown2  #02	VPPPPNLP
Wfalse unknown2  #03	VPPPPNLP
Wfalse unknown2  chatter	IQOSUPPP
Wfalse unknown2  detail	RPKOUPPP
Wfalse unknown2  detail(-	NSMPRPPP
Wfalse unknown2  energy	[PPPPNKL
Wfalse unknown2  food()	SGGYWPPP
Wfalse unknown2  measure	OOOPRTNO
Wfalse unknown2  measure()	SNPOPTMP
Wfalse unknown2 and food()	WLOOOPPP
Wfalse unknown2 and unknown2	JPOPXPPP
Wfalse unknown2 stop food()	LSQPPPPP
Wfalse unknown2 with a	KPPPPVPP
Wfalse unknown2 with detail	MMWPPPPP
Wfalse unknown2 with food()	OLXPNPPP
Wfalse unknown2 with food(-	PIXPPPPP
Wfalse unknown2 with food3	LMXPOPPP
Wfalse unknown3  #03	TPPPTLMP
Wfalse unknown3  #04	UOOPPNOP
Wfalse unknown3  #w3	UOPPNLRP
Wfalse unknown3  chatter	POOPTPPP
Wfalse unknown3  detail()	UMOPQPPP
Wfalse unknown3  detail(-	MNVPPPPP
Wfalse unknown3  energy	RPPPOLSP
Wfalse unknown3  food()	MMPQVOOP
Wfalse unknown3  food(-	TLNPSPPP
Wfalse unknown3  food3	QNHO[POP
Wfalse unknown3  measure	OOOPURMO
Wfalse unknown3  measure()	JPPPRRSP
Wfalse unknown3  unknown1	LPPPUPPP
Wfalse unknown3  unknown3	MONPWPPP
Wfalse unknown3 and unknown3	TJQPRPPP
Wfalse unknown3 comma aunit	NPPPPMUP
Wfalse unknown3 comma food(-	OZJPMPPP
Wfalse unknown3 line food()	PVMPNPPP
Wfalse unknown3 with food()	SLUPLPPP
Wfalse unknown3 with food2	PNUPNPPP
Wfalse unknown3 with unknown3	VOLPPPPP
Wtrue chatter  #03	TPPPPMOP
Wtrue chatter  #w0	MPPPPRSN
Wtrue chatter  #w2	MOPPPUOP
Wtrue chatter  a	TPPPQLPP
Wtrue chatter  asize	RPPPPQNP
Wtrue chatter  aunit	ZPPPPKMO
Wtrue chatter  energy	SPPPPNUK
Wtrue chatter  food()	MNYNOPPP
Wtrue chatter  food(-	FUXONPPP
Wtrue chatter  measure	WPRPNMMO
Wtrue chatter with food()	OXIPPPPP
Wtrue chatter()  food()	PVOPKPPP
Wtrue detail comma food3	OPUPLPPP
Wtrue detail()  chatter	WPPPIPPP
Wtrue detail()  food()	PXSPEPPP
Wtrue detail() stop unknown1	LPPPTPPP
Wtrue food()  #02	LOPPNOYP
Wtrue food()  #03	LPPPLL\\P
Wtrue food()  #04	LPPPMSUP
Wtrue food()  #unit	PPPPOTKS
Wtrue food()  #w2	MOOPKN[P
Wtrue food()  a	TPPPITOP
Wtrue food()  chatter	aORP@PPP
Wtrue food()  chatter(-	PUSPJPPP
Wtrue food()  detail	WMSPIPPP
Wtrue food()  detail()	OQVPJPPP
Wtrue food()  detail(-	PWQPIPPP
Wtrue food()  food()	O\`\\O6PPP
Wtrue food()  food(-	OYUPCPPP
Wtrue food()  food1	SPVPHPPP
Wtrue food()  food2	SPTPJPPP
Wtrue food()  food3	MQWPLPPP
Wtrue food()  measure	OPQPIXOP
Wtrue food()  unknown2	^ONOHOOO
Wtrue food()  unknown3	NSRPNPPP
Wtrue food() and aunit	LNPPPXOP
Wtrue food() and chatter	WMNPNPPP
Wtrue food() and detail	UOLPQPPP
Wtrue food() and food()	PTPQMPPP
Wtrue food() and food(-	PIUPTPPP
Wtrue food() colon #02	NPPPPNUP
Wtrue food() colon #exact	PPPPPNMU
Wtrue food() colon unknown3	LMXPOPPP
Wtrue food() comma #02	OPPPPKWP
Wtrue food() comma detail	RNUOMPPP
Wtrue food() comma measure	VOQPNMPP
Wtrue food() comma unknown2	LPWPOPPP
Wtrue food() line food()	OSQPMPPP
Wtrue food() stop food()	PVLPNPPP
Wtrue food() with a	WPPPOJPP
Wtrue food() with chatter	QNVPLPPP
Wtrue food() with food(-	OVLOQOPP
Wtrue food() with food1	WNOPNPPP
Wtrue food() with food2	XOMPMPPP
Wtrue food() with food3	TUJPNPPP
Wtrue food() with unknown3	LRSPPPPP
Wtrue food(-  food-)	OWUPEPPP
Wtrue food(-  food--	POVPKPPP
Wtrue food(- and food--	PVPPJPPP
Wtrue food(- with food-)	NKLP]POP
Wtrue food-)  #01	PPPPPSNP
Wtrue food-)  #02	NPPPNI\\P
Wtrue food-)  aunit	MPPPOOVP
Wtrue food-)  chatter	_QNPDPOP
Wtrue food-)  chatter(-	PTSPJPPP
Wtrue food-)  detail	PRUOJPPP
Wtrue food-)  detail(-	P[PPFPPP
Wtrue food-)  energy	PPPPNMYL
Wtrue food-)  food()	PXZO@PPP
Wtrue food-)  food(-	PZSPDPPP
Wtrue food-)  food2	TOSPKPPP
Wtrue food-)  food3	SQQPKPPP
Wtrue food-)  measure	PORPIRSP
Wtrue food-)  seller	QOVPKPOP
Wtrue food-)  unknown1	WPNPLPPP
Wtrue food-)  unknown2	[ONPHPPP
Wtrue food-)  unknown3	PWSPGPPP
Wtrue food-) and food()	QNSPOPPP
Wtrue food-) and food(-	PNQPSPPP
Wtrue food-) colon detail	NOXPLPPP
Wtrue food-) comma #unit	OPPPPQTL
Wtrue food-) comma chatter	MOUPPPPP
Wtrue food-) comma detail(-	PSLPQPPP
Wtrue food-) comma food()	QWMPLPPP
Wtrue food-) comma food(-	PULPPPPP
Wtrue food-) comma food2	MQSPOPPP
Wtrue food-) comma measure	RORPMOLT
Wtrue food-) comma unknown2	KPWPOPPP
Wtrue food-) stop detail(-	PTNPOPPP
Wtrue food-) stop food()	OWLPOPPP
Wtrue food-) with detail	MQUPNPPP
Wtrue food-) with food()	PVOPMPPP
Wtrue food-) with food3	LVOPOPPP
Wtrue food2  food()	PNXOJPPP
Wtrue food2 colon food2	OPMPUPPP
Wtrue food2 comma unknown2	LPUPPPPP
Wtrue food2 with food2	MOMPWPPP
Wtrue food2 with unknown2	MPPPTPPP
Wtrue food3  chatter	UPPPLPPP
Wtrue food3  detail	QNLPVPPP
Wtrue food3  detail(-	PMOPTPPP
Wtrue food3  food(-	PLOPUPPP
Wtrue measure  #02	PPPPNJYP
Wtrue measure  detail	UOQPKPPP
Wtrue measure  food()	NUVPGPPP
Wtrue measure  food2	KOZPLPPP
Wtrue seller  #unit	OPPPVQKP
Wtrue seller  chatter	KOPPVPPP
Wtrue seller  detail	OOLPVPPP
Wtrue seller  detail(-	PLOPUPPP
Wtrue seller  food()	OKOPXPPP
Wtrue seller  food(-	PLRPSPPP
Wtrue seller  food3	NNOPVPPP
Wtrue seller  measure	MNPPWPMP
Wtrue seller  unknown1	KPOPVPPP
Wtrue seller  unknown3	LNOPWPPP
Wtrue unknown1  food(-	NVPPLPPP
Wtrue unknown2 with food()	SUHPPPPP
Wtrue unknown3 comma food(-	PKVPPPPP
Wundefined ^  #exact	PNPPPUNP
Wundefined ^  aunit	ONPPPTPP
Wundefined ^  detail(-	RROPONPP
Wundefined ^  food()	RUNONNPO
Wundefined ^  food3	OUOPONPP
Wundefined ^  seller	QTPPOMPO
Wundefined ^ with a	UPPPPLPP
Wundefined ^ with detail	UNNPOPPP
X#0.00 #0.00	RLOONWOO
X#0.00 #exact	PPPPOULP
X#0.00 detail(-	PVLPOPPP
X#0.00 food()	PTNPOPPP
X#0.00 food-)	ONLPYOPP
X#0.02 #0.02	MLOOO^NO
X#0.02 #02	PPPPPSNP
X#0.02 #exact	PPPPPUKP
X#0.02 food()	OVMPOPPP
X#0.02 food-)	OMNPWPPP
X#0.02 unknown3	NTOPPPPP
X#0.04 #0.04	VMPPPOPP
X#0/00 #0/00	NKNOOVSP
X#0/00 food()	PUPPKPPP
X#0/00 unknown3	VJPPPPPP
X#0/000 #0/000	YKOPPNPP
X#00 #00	YMOOONOO
X#01 #01	RLNOPWOO
X#01 #02	WOPPOSIP
X#01 #02size	PPPPPTLP
X#01 #exact	ROPPOTLO
X#01 chatter	QROPOPPP
X#01 detail(-	PVQPKPPP
X#01 energy	PPPPNNYK
X#01 food()	NVNPOPOP
X#01 food(-	NULPSPPP
X#01size #01size	OMOOOXPO
X#02 #01	TPPPOUIP
X#02 #02	QMNOMZNO
X#02 #03	XPPPONKP
X#02 #unit	ORPPOWHR
X#02 #w0	LMOPSVOO
X#02 #w1	PPPPONSP
X#02 chatter(-	LWPOOPOP
X#02 detail	QVOOLPOP
X#02 detail(-	QZOOHOOO
X#02 food()	RWONMOOO
X#02 food(-	PXNOMOOO
X#02 food-)	QQOOROOO
X#02 food1	UTOPKOPP
X#02 food2	KVNPSOOO
X#02 food3	NRPOTOOO
X#02 measure	VPSOLQLO
X#02 measure(-	RRMPPPPP
X#02 seller	LTSPMPPP
X#02 unknown2	OUNPPPOP
X#02 unknown3	OTPOOOOP
X#03 #03	RNOOPUNO
X#03 #exact	PPPPPMTP
X#03 #w0	VPOPSPIP
X#03 detail	OOWPLPPP
X#03 food()	QUQOLPPP
X#03 food(-	OVKPQPPP
X#03 food3	USLPLPPP
X#03size #03size	NMPPOYOP
X#04 #03	UPPPPPKP
X#04 #04	ULNOPUNO
X#04 chatter	WLPPMPPP
X#04 food(-	NTNPPPPP
X#05 #05	VNNOPPNQ
X#05 a	LPPPPTPP
X#05 unknown3	NOOPTPPP
X#exact #02	MOPPOUQP
X#exact #03	PPPPVOLP
X#exact #exact	NLNON\`KP
X#exact #w0	NOMPOVOQ
X#exact aunit	WPPPPKNP
X#exact chatter	TUOQJPOP
X#exact detail	RPTNLOOO
X#exact detail()	MSOPSPOP
X#exact detail(-	PKUOSOOO
X#exact detail--	PNMPWPPP
X#exact food()	LPUNTOOO
X#exact food(-	NOUOROOO
X#exact food-)	NPPOWOOO
X#exact food--	OKNOZOOO
X#exact food2	NPWOMOOO
X#exact food3	JQTOTOOO
X#exact measure	PPPOTQLO
X#exact measure()	OUOOOOOO
X#exact unknown2	NPWPLPPP
X#exact unknown3	NTQOPOOO
X#unit #01	PPPPPULP
X#unit #05	KRPPUPOP
X#unit #unit	OLMNN\\OP
X#unit #w3	OPPPVLOP
X#unit a	TPPPPMPP
X#unit chatter()	LSSOQOOO
X#unit detail	JTPOTOOP
X#unit energy	OOPPPOUO
X#unit food1	MTNORPOP
X#unit food2	LTNOTPOP
X#unit food3	IULPWPPP
X#unit measure	USOPRLLO
X#unit seller	JXPPPOPP
X#unit unknown3	WRNOKPOP
X#w0 #02	VPPPPKPP
X#w0 a	ZPPPPFOP
X#w0 detail	JSQTNPPP
X#w0 food()	MPTOROOO
X#w0 food2	KSNPUPPP
X#w0 food3	UPMPOOPP
X#w0 measure	PPPPUPLP
X#w0size #w0size	NMPPOXOP
X#w1 #w1	ONOOOWOO
X#w1 a	LPPPPVPP
X#w1 chatter	XLOPNPPP
X#w1 detail	JSTPOPPP
X#w1 figure	QMPPRPPP
X#w1 food3	MOPPTPPP
X#w1 unknown2	VNPPNPPP
X#w1 unknown3	RPPPNPPP
X#w2 #w2	NNNOMTTR
X#w2 a	TPPPPMPP
X#w2 chatter	RSOPNPPP
X#w2 food(-	NVKPRPPP
X#w3 food()	OMOPVPPP
Xa #01	QPPPTOMP
Xa #02	UPPPQOLP
Xa #03	MPPPTRNP
Xa #unit	TOPPTOKO
Xa #w0	OPOPONVP
Xa #w1	LPPPTOPP
Xa #w3	MPPPOUPP
Xa a	NMOOL]PO
Xa aunit	VPPPPMNP
Xa chatter	YKOOQOOO
Xa detail	SPLOSPPP
Xa detail(-	MNWOQOOO
Xa figure	UNPPNPPP
Xa food()	SPRMQOOO
Xa food(-	OSSOPOOO
Xa food-)	SLJOZOOO
Xa food--	OONOWOOO
Xa food2	TSMOPOOO
Xa food3	TQPOMOOO
Xabout #03	JPPPPVPP
Xabout #04	MPPPPUOP
Xabout #exact	MPPPPPPT
Xabout chatter	UNNPOPPP
Xadded chatter	XONPLPPP
Xaexact aexact	NLPPOYPP
Xafter a	MPPPPTPP
Xafternoon detail	TLPPPPPP
Xall chatter	VNNPOPPP
Xall food()	SNPPOPPP
Xalso chatter	UPNPNPPP
Xalso food()	OVLOPPPP
Xam food(-	OWNPMPPP
Xamul chatter	MSPPPPPP
Xasize #w1	JPPPPPVP
Xasize asize	MLOOOZRO
Xasize food()	NTQPNPPP
Xasize measure	VPPPNOOO
Xasize unknown2	SNPPOPPP
Xat aunit	LPPPPTPP
Xat detail	WHQPPPPP
Xat unknown1	MPPPSPPP
Xat unknown2	YLOPMPPP
Xate #unit	OPPPPPTM
Xate a	HPPPPYPP
Xate chatter	VPNNOPPP
Xate detail	VPMPNPPP
Xate detail(-	SLSPNPPP
Xate food()	LZKOQPPP
Xate measure	PNOPOTQP
Xate unknown1	SPPPNPPP
Xate unknown2	VPOPLPPP
Xaunit #02	NSPPRNNP
Xaunit #05	JVPPSOOO
Xaunit aunit	PKNNM[RO
Xaunit detail	TPNPPPPP
Xaunit detail(-	SMOPRPPP
Xaunit food()	SPQNQOOO
Xaunit food2	IUOOUPPP
Xbarista chatter	LPUPPPPP
Xboss food()	VJPPPPPP
Xbought aunit	TPPPPLPP
Xbought chatter	WLPPNPPP
Xbreakfast aunit	KPPPPVPP
Xbreakfast chatter	VLPPOPPP
Xbreakfast chatter(-	LWOPOOPP
Xbreakfast detail(-	PMTPPPPP
Xbreakfast energy	MPPPPPOT
Xbreakfast food()	JWTPKPPP
Xbrekky food()	OUOPMPPP
Xbrunch a	KPPPPUPP
Xbrunch chatter	UKPPPPPP
Xbrunch food(-	NVPPLPPP
Xcant food()	VJPPPPPP
Xcanteen food()	NYNPLPPP
Xchippy chatter	LTPPPPPP
Xclub chatter	KUPPPPPP
Xcombo chatter	MUPPNPPP
Xcome food()	OPUPMPPP
Xcompose chatter	LTPPPPPP
Xctr chatter	MTPPPPPP
Xcu chatter	LUPPPPPP
Xcut #w2	WOOOOMOO
Xcut chatter	IQUPQPPP
Xcut figure	KPPPUPPP
Xcut measure	PPOPWOLO
Xcut unknown1	JPPPVPPP
Xdad a	UPPPPKPP
Xdad food(-	VJPPPPPP
Xday #03	SPPPPMPP
Xdessert chatter	UJPPRPPP
Xdetail #01	OPPPOJXP
Xdetail #02	QPQPPNPP
Xdetail #03	SPPPPMPP
Xdetail #exact	TPOPNF[N
Xdetail #unit	RQPPOKRR
Xdetail #w0	TONPNPTL
Xdetail a	JOPPPTSP
Xdetail detail	VQSNQLMM
Xdetail detail()	MVPNVMNN
Xdetail detail(-	OWSNQMNN
Xdetail energy	OPOPNOVO
Xdetail figure	WNPPLPPP
Xdetail food-)	NOPOWOOO
Xdetail food--	QPMOSOOP
Xdetail food2	SNOOROOO
Xdetail milk()	NOOPUPPP
Xdetail unknown2	TOQPNPOP
Xdetail unknown3	UNQOPOOO
Xdid food()	UOONOPPP
Xdid food(-	WJOPPPPP
Xdinner chatter	WHPPRPPP
Xdinner detail(-	NVNPNPPP
Xdinner food()	MSRPNPPP
Xdirty food()	PNUPMPPP
Xdrank chatter	TMPPOPPP
Xeat food()	PLKPZPPP
Xeaten chatter	WOLPOPPP
Xeating food(-	LTPPPPPP
Xenergy energy	PMOONTNU
Xenergy food2	TLPPPPPP
Xeveryone detail(-	UKPPPPPP
Xeveryone food()	WIOPQPPP
Xeverything chatter	JRUPOPPP
Xfarmer chatter	LSRPPPPP
Xfigure #03	PPPPPMSP
Xfigure a	GPPPPYPP
Xfigure detail	PSLPRPPP
Xfigure figure	WQOOOMOO
Xfigure food()	IWPOQPPP
Xfigure food(-	NNNPVPPP
Xfigure food-)	QJOPVPPP
Xfigure food3	VNOPOPPP
Xfigure measure	HPPPRVPP
Xfigure unknown3	RLPPSOPP
Xfilled chatter	KONPYPPP
Xfilled food()	PLMPXPPP
Xfinely chatter	LPWPNPPP
Xfinely detail	OPNPTPPP
Xfood #0/00	ROOPLOSR
Xfood #01	QOPONMVO
Xfood #01size	PPOPNMWP
Xfood #02	ROOONNUP
Xfood #02size	PPPPNKYP
Xfood #03	TOOOKRSO
Xfood #04	POQPJMZP
Xfood #05	UNPOKOUN
Xfood #exact	SONOOKTT
Xfood #unit	POOONNXP
Xfood #w0	NPROMNRT
Xfood #w1	SPPPNPOQ
Xfood #w1size	PPNPNOVP
Xfood #w2	VOOPMOQO
Xfood #w4	WOOOOOOP
Xfood #x1	ONOPOPVP
Xfood #x2	MOOPOPXO
Xfood chatter	TOTONONO
Xfood chatter()	XNROMOOO
Xfood chatter(-	TNTONOOO
Xfood chatter--	NOLOZOOO
Xfood detail	SPTRKONO
Xfood detail()	NOZOMOOO
Xfood detail(-	NRXPLOOO
Xfood energy	QPOPPMQT
Xfood figure	UMQONPOP
Xfood food()	RVWPNLLL
Xfood food(-	NYXNNKMM
Xfood food-)	QRTNSMMM
Xfood food--	PTQNSNNN
Xfood food1	QNUOPOOO
Xfood food2	QRURLONN
Xfood food3	SNUPNONO
Xfood measure	PNPOLQWP
Xfood measure()	SMNOQNSP
Xfood measure(-	QPVOLOOO
Xfood milk(-	PWPPIPPP
Xfood seller	ZKRONONO
Xfood unknown1	YPLOPONO
Xfood unknown2	XOSPIOOO
Xfood unknown3	UNVRJONN
Xfood1 a	TPPPSKPP
Xfood1 detail	NOLPWPPP
Xfood1 food()	RMSOPPPP
Xfood1 food(-	QIVPPPPP
Xfood1 food1	TRQNRMNN
Xfood1 food2	TLNOUPOO
Xfood1 measure	POOPVMNP
Xfood1 unknown2	NPPPSPPP
Xfood2 #exact	NPPPOPUO
Xfood2 #w1	LPPPPUPP
Xfood2 a	OPPPULPP
Xfood2 detail	PNQPQPPP
Xfood2 food()	TMNPRPPP
Xfood2 food1	MMRPTPPP
Xfood2 food2	SRTNPLNN
Xfood2 food3	MMTPTPPP
Xfood2 unknown1	KPPPVPPP
Xfood2 unknown2	LNQPUPPP
Xfood3 #02	JPPPTVMP
Xfood3 #exact	OPPPRKUO
Xfood3 #unit	PPPPOIYP
Xfood3 #w2	MONPUQPP
Xfood3 a	QPPPSMPP
Xfood3 chatter(-	NOOPUPPP
Xfood3 detail	OPTOOPPP
Xfood3 detail()	PLPPUPPP
Xfood3 detail(-	OKUPQPPP
Xfood3 food()	MPTPPPPP
Xfood3 food(-	RLRPPPPP
Xfood3 food2	TRJPQPPP
Xfood3 food3	QPSNTMNN
Xfood3 measure	OOOPXQHR
Xfood3 unknown2	KRPPTPPP
Xfor a	MPPPOTPP
Xfor detail	XIOPPPPP
Xfor detail(-	OXKPPPPP
Xfor food(-	LXOMQPPP
Xfor food2	TKWPKPPP
Xfor measure	NQNPRSNP
Xfor unknown2	XMOPNOPP
Xfor unknown3	WIPPPPPP
Xfrom chatter	FPSPWPPP
Xfrom detail	PPLPUPPP
Xfull food()	OPTQLPPP
Xgirl chatter(-	TLPPPPPP
Xgirl food()	PSOPNPPP
Xgo chatter	UPPPMPPP
Xgoing food()	UMPPNPPP
Xgot #02	KPPPPRTP
Xgot #w1	JPPPPPVP
Xgot a	LPPPPTPP
Xgot chatter	XMOPMPPP
Xgot food(-	HZPPOPPP
Xgot measure	UPPPSMLP
Xgrabbed a	JPPPPVPP
Xgraze chatter	LTPPPPPP
Xgs chatter	GXPPQPPP
Xgujju chatter	LTPPPPPP
Xgujju food()	PMVPNPPP
Xhad #01	KPPPPRTP
Xhad #03	LPPPPRRP
Xhad #unit	OOPPPQMT
Xhad #w0	MPPPPOQU
Xhad #w1	IPPPPQWP
Xhad #w2	KPPPPSSP
Xhad a	EPPPP\\PP
Xhad asize	LPPPPUPP
Xhad aunit	GOPPPXPS
Xhad chatter	WMNPNPPP
Xhad detail(-	NTNPPPPP
Xhad food()	E\`LPPPPP
Xhad food(-	KYLPPOPP
Xhad measure	JPSPQSPP
Xhad unknown3	VMPPNPPP
Xharajuku food()	POVPKPPP
Xhe a	UPPPPKPP
Xhe food()	WKOOPPPP
Xhis food()	MTPPPPPP
Xhong chatter	KTPPQPPP
Xhong food()	OTPPMPPP
Xi #01	KPPPPNWP
Xi #02	JPPPPSUP
Xi #exact	LOPPP[LO
Xi #unit	LNOPPSTP
Xi #w2	NNOOPSTO
Xi #w3	NNPPOVPO
Xi a	JOPPPVSP
Xi asize	FPPPOTXP
Xi chatter	_ONNINOO
Xi detail	[NMONOOO
Xi detail()	YKRONOOO
Xi detail(-	MUPOROOO
Xi energy	NPPPPTSK
Xi food()	KWNQSNOO
Xi food(-	H_JPSNOO
Xi food-)	ROOOUOOO
Xi food1	WMNPOPPP
Xi food2	WMONQOOO
Xi measure	PNPOQUNO
Xi measure()	OMPPOURP
Xi measure(-	NSPPQPPP
Xi unknown1	]NOOKOOO
Xi unknown2	bINOLOOO
Xi unknown3	ZLMOOOPP
Xim a	UPPPPKPP
Xim food()	SNOPPPPP
Xindividual chatter	LPOPUPPP
Xinnocent chatter	KUPPPPPP
Xinside chatter	NUOPOPPP
Xit #exact	SPPPPJSP
Xit food(-	JPVPPPPP
Xits chatter	TOOPOPPP
Xits food()	POVPLPPP
Xjust a	LPPPPUPP
Xjust chatter	TPOPOPPP
Xjust food()	MSROOPPP
Xkind detail(-	POUPLPPP
Xkonbini chatter	LTPPPPPP
Xleft food()	UNMQNPPP
Xlightly chatter	KPSPRPPP
Xlike #03	HPPPPRSS
Xlike a	RPPPPOPP
Xliterally food()	OOXPJPPP
Xlondon chatter	JTPPSPPP
Xlong detail	TPKPQPPP
Xlouisa chatter	KUPPPPPP
Xlunch #exact	NPPPPTPO
Xlunch #w0	SPRPPMOO
Xlunch a	JPPPPVPP
Xlunch aunit	LPPPPUOP
Xlunch detail(-	NONPUPPP
Xlunch energy	NOPPPOOU
Xlunch food()	OVINVOPP
Xlunch food(-	KSLOYOPP
Xlunch food-)	PNMPVPPP
Xlunchtime a	LPPPPTPP
Xmade a	VPPPPKPP
Xmade chatter	XIOPOPPP
Xmaking food()	TLPPPPPP
Xmanner chatter	KUPPPPPP
Xmarigold chatter	KUPPPPPP
Xmaybe #w3	IPPPPRUP
Xmaybe #w4	KPOPPPWP
Xmeal #02	VPPPPKOP
Xmeal energy	NPPPPPPS
Xmeasure #exact	OPPPPNPT
Xmeasure #unit	PRTPPMKR
Xmeasure chatter(-	PTSPJPPP
Xmeasure detail	IQYPNPOP
Xmeasure detail(-	PKSPRPPP
Xmeasure food()	QKTORPPP
Xmeasure food(-	RKSPQPPP
Xmeasure food1	RPPPOPPP
Xmeasure measure	UMQNKRNQ
Xmeasure measure()	NUQONQNQ
Xmeasure measure(-	NYVOLMNN
Xmeasure milk(-	PLOPWPOP
Xmeasure unknown3	LPOOWPPP
Xmilk detail	KPWPOPPP
Xmom chatter	VJPPPPPP
Xmom food(-	JUOPQPPP
Xmostly food()	NLWPPPPP
Xmtr chatter	LTPPPPPP
Xmum chatter	ULPPPPPP
Xmum food()	LSOPRPPP
Xmy #exact	HPPPPWRO
Xmy #w1	LPPPPUPP
Xmy aunit	HPPPPYPP
Xmy chatter	^IOPLOPP
Xmy chatter(-	VMPPOPPP
Xmy detail()	XIPPPPPP
Xmy measure	VOPPONNP
Xmy unknown2	YKOPMPPP
Xneed food()	UOLPPPPP
Xnew chatter(-	OJVPRPPP
Xnew food()	RKPPSPPP
Xnice detail	PKVPPPPP
Xoffice food(-	LXOPNPPP
Xonly a	IPPPPWPP
Xonly chatter	SOOPOPPP
Xonly detail	LTPPPPPP
Xordered food(-	JVPPPPPP
Xpacked food()	QMOPTPPP
Xpan chatter	ISUPOPPP
Xperiod #01	TPPPPLPP
Xpicked a	JPPPPWPP
Xpicked aunit	LPPPPTPP
Xplane food()	OVPPKPPP
Xplaymade chatter	MSPPPPPP
Xpopped chatter	JOOPYPPP
Xpost food()	NUMPQPPP
Xpre chatter	JROPVPPP
Xpre detail	NPMPUPPP
Xpre food()	LUMPSPPP
Xprepared chatter	IPQRTPPP
Xpub chatter	ISVPNPPP
Xpub food()	OSMPQPPP
Xquick #05	LOPPPPPU
Xreading food()	UMNPPPPP
Xready chatter	GQRPWPPP
Xremedy food()	PKSPRPPP
Xrun food()	ONSOPPPP
Xsaffola chatter	LTPPPPPP
Xseller #01	RPPPPSLP
Xseller #02	NPPPWLPP
Xseller #03	JPPPPPVP
Xseller #unit	OPQPRKUO
Xseller #w0	PPOPORTL
Xseller #w2	OOSPVKNP
Xseller a	LPPPYMNP
Xseller chatter	ATSQWPPP
Xseller chatter(-	OSOPPPPP
Xseller detail	IM[SMPOP
Xseller detail()	NMUPQPPP
Xseller detail(-	POKPVPPP
Xseller detail--	SMVPJPPP
Xseller food()	NMTOTPOP
Xseller food(-	NOQQRPOP
Xseller food-)	OPKPWPPP
Xseller food1	MONPWPPP
Xseller food2	KSQPSPPP
Xseller measure	JNQPPOYO
Xseller measure()	NOPPUPOP
Xseller measure(-	OIQPXPOP
Xseller seller(-	O[PNMMNN
Xseller unknown1	FPYPRPPP
Xseller unknown2	GPOP[PPP
Xseller unknown3	LKNQ[PPP
Xshe a	SPPPPMPP
Xsingle chatter	JOUPRPPP
Xsingle measure	LPPPPTPP
Xskin chatter	KOSPSPPP
Xsnack #01	TPPPPLPP
Xsnack chatter	ZHPPOPPP
Xsnack food()	KWSPKPPP
Xsome chatter	XMNPNPPP
Xsome food()	I]NMPPPP
Xsome food(-	MWMPOPPP
Xsomeone food()	KUPPPPPP
Xstole #02	KPPPPUPP
Xstole #03	LPPPPTPP
Xstole chatter	ULPPPPPP
Xstore #unit	PPPPOMUP
Xstore food()	MRTPLPPP
Xstreet food()	MNVPOPPP
Xsunday food()	JVQPOPPP
Xsuper food()	PNWPKPPP
Xsuper measure()	UOPPNNPP
Xtable #03	TPPPPLPP
Xtake a	TPPPPMPP
Xtake aunit	UPPPPKPP
Xthanksgiving food()	NTRPLPPP
Xthat a	]PPPPDPP
Xthat chatter	RNSPNPPP
Xthat food()	VHTOPPPP
Xthere #w1	UPPPPLOP
Xthere food()	JYPNPPPP
Xthere food(-	KUPPPPPP
Xthere food2	JVPPQPPP
Xthey a	SPPPPKSP
Xthi a	JPPPPVPP
Xthi food2	WLOPOPPP
Xthinly chatter	NPTPNPPP
Xthought food()	WJPPPPPP
Xthrew chatter	UPOPMPPP
Xto chatter	PPNPRPPP
Xto detail	WIPPPPPP
Xtonight a	KPPPPUPP
Xtonight food()	NVMOPPPP
Xtonight food1	LSPPRPPP
Xtonight unknown3	TLPPPPPP
Xtoo food()	VJPPPPPP
Xuh a	KPPPPUPP
Xuh chatter	TNOPOPPP
Xum #w1	QPPPOTLP
Xum a	JPPPPVPP
Xum chatter	VMOPOPPP
Xum food()	IWQPPPPP
Xuncle chatter	JTPPRPPP
Xunknown1 #02	JPPPPTSP
Xunknown1 #03	VPPPPKPP
Xunknown1 #04	TOPPQNOP
Xunknown1 #w0	VPNPPOMP
Xunknown1 a	SPPPQLPP
Xunknown1 aunit	UPPPPJRP
Xunknown1 detail	QMMQTPPP
Xunknown1 detail(-	WKMROPPP
Xunknown1 food()	]IKORPPP
Xunknown1 food(-	UJLSSPPP
Xunknown1 food2	PPNPRPPP
Xunknown1 unknown1	[NNNQMNN
Xunknown1 unknown3	TNOOPPPP
Xunknown2 a	VPPPPLPP
Xunknown2 chatter	OONOUPPP
Xunknown2 detail	RNNNUOPO
Xunknown2 detail(-	QPJPTPPP
Xunknown2 energy	UPPPPOOM
Xunknown2 food()	VHQRPPPP
Xunknown2 food(-	YGPPPPPP
Xunknown2 food2	QLSPRPPP
Xunknown2 measure	USOPRJOO
Xunknown2 unknown1	UPOPMPPP
Xunknown2 unknown2	YOSNOLNN
Xunknown3 #02	RPRPOITP
Xunknown3 #unit	OPPPONXM
Xunknown3 #w3	SPPPPMQP
Xunknown3 a	UPPPPLPP
Xunknown3 asize	VPPPPKPP
Xunknown3 chatter	LQORRPPP
Xunknown3 detail	SMJPWPPP
Xunknown3 energy	WPPPPLRL
Xunknown3 food()	PMTPPPPP
Xunknown3 food(-	SLSPOPPP
Xunknown3 food-)	RKQPSPPP
Xunknown3 food2	PMVPOPPP
Xunknown3 unknown2	NORPSPPP
Xunknown3 unknown3	PXRNNMNN
Xwalked energy	UPPPPPPK
Xwanted food()	SMPPPPPP
Xwas food()	VJPPPPPP
Xwashed chatter	KPVPOPPP
Xwe food()	JZNOPPPP
Xwe food(-	JWPPPPPP
Xweek #02	XPPPPHPP
Xwell #w1	TPPPPPMP
Xwent aunit	MPPPPPSP
Xwhen #exact	NPPPPSPP
Xwhen detail	?\`OPTPPP
Xwhen detail(-	OQLPUPPP
Xwhen food()	HWJOXOPP
Xwhen food(-	MSMPTPPP
Xwhen food1	KSPPSPPP
Xwhen food2	GXNPTPPP
Xwhich chatter	XONOMOOO
Xwhipped chatter	JQSPRPPP
Xwhipped food()	PPLPTPPP
Xwrapped food()	RNPPPPPP
Xyou food()	NOVOMPPP
Yabout #03	KPPPPVPP
Yabout #04	HPPPPSVP
Yabout #exact	MPPPPPPT
Yabout #w4	LOOPPRUP
Yabout chatter	WPNPMPPP
Yabout food(-	ULPPPPPP
Yactually #w2	LPPPPPTP
Yadded a	KPPPPUPP
Yadded food()	PWKOOPPP
Yaffair food()	KTQPPPPP
Yafter #w2	VPPPPPKP
Yafter food()	USJPOPPP
Yah food-)	PPVPJPPP
Yall food()	XKMNSPPP
Yalso food()	OVMOOPPP
Yam chatter	VLPPNPPP
Yam food()	HYOPPPPP
Yam food(-	OUPPLPPP
Yamul food()	OMMPWPPP
Yany chatter	KPPTQPPP
Yany food()	KOOWPPPP
Yapprox energy	PPPPPPLT
Yare #w2	TPPPPMOP
Yare food()	WKOPPPPP
Yaround #w3	VPPPPPLP
Yaround aunit	NPPPPRQO
Yaround detail	MPUPOPPP
Yaround food()	MNYONPPP
Yas a	SPPPPMOP
Yas food()	ZHTPJPPP
Yat #01	SPPPPRLP
Yat #02	RPPPPQNP
Yat #03	WPPPOMOP
Yat #w2	TPPPPOMP
Yat a	MPPPPUNP
Yat aunit	NPPPPTNP
Yat chatter	TKOPSPPP
Yat detail	WNNONPPP
Yat energy	LPPPPPYL
Yat food()	[PIONPPP
Yat food(-	XMNONPPP
Yat food-)	VNPPMPPP
Yat food3	VONPNPPP
Yat measure	VOOPROLO
Yat seller	SOOPPPPP
Yate #0/00	NOPPPQMV
Yate #01	LPPPPPTP
Yate #02	JPPPPQUP
Yate #03	KPPPPTRP
Yate #w1	NPPPPPSP
Yate #w2size	PPPPPNSP
Yate chatter	UQUPGPOP
Yate detail	RMVPKPPP
Yate detail()	VMTPJPPP
Yate food()	L[NONOPP
Yate food2	SNUPJPPP
Yate measure	MNQPMURP
Yate unknown1	WOPPKPPP
Yate unknown2	YONPKPPP
Yate unknown3	UNOPOPPP
Yaunty food()	TNNPPPPP
Ybase detail	VPLPNPPP
Ybase food()	ONXOLPPP
Ybefore food()	TONPPPPP
Ybetween chatter	TPPPMPPP
Ybetween food()	PMSPPPPP
Ybf food()	NUPPMPPP
Ybirthday food()	JRPPTPPP
Yblended food()	OMRPSPPP
Yblue food()	POMPUPPP
Ybone #exact	PPPPPMTP
Ybone food()	OWKPPPPP
Ybone food(-	OOLPWPPP
Yboth detail	KPUPPPPP
Yboth measure	KPPPOPWP
Ybother food()	WMMOPPPP
Ybought a	YPPPPGPP
Ybought aunit	TPPPPLPP
Ybreak #01	NPPPPSOP
Ybreak food()	NVQPLPPP
Ybreakfast #exact	UPPPPLPP
Ybreakfast chatter	WOOPKPPP
Ybreakfast detail	PRNPQPPP
Ybreakfast detail(-	PNTPOPPP
Ybreakfast energy	NPPPPOPS
Ybreakfast food()	KSXOLOPP
Ybrekky food()	NSSPMPPP
Ybright detail	NRPPPPPP
Ybrought a	IPPPPXOP
Ybrought food()	LQRPPPPP
Ybrought food(-	NUNPPPPP
Ybrunch food(-	OVOPLPPP
Ybuilt food()	OKVPPPPP
Ybuy food()	YNIPPPPP
Yby food()	QHWOQPPP
Yby food(-	VJPPPPPP
Yby unknown2	SNOPPPPP
Ycafe #w0	UPOPPMOP
Ycafe food()	MOTOQPPP
Ycanteen food()	MYNPLPPP
Ycarb #exact	WPPPPJPP
Ycarb food()	PWMPMPPP
Ycinema food()	MVNPOPPP
Yclass #w2	VPPPPMNP
Yclass a	LPPPPVNP
Ycombining food()	NPWMNPPP
Ycombo food()	PMYPJPPP
Ycombo food(-	PNXPJPPP
Ycombo food2	OPIPXPPP
Ycombo unknown3	NNYPLPPP
Ycome food()	ORRPMPPP
Ycomforting detail	WOMPNPPP
Ycomparing food()	ULOPPPPP
Ycomposed detail(-	PJVPPPPP
Yconsisted detail	VMMPOPPP
Yconsumed chatter	RNPPPPPP
Yconsumed detail	NRURIPPP
Ycouch food()	UNNPPPPP
Ycovered food()	LMSOUPPP
Ycovered unknown2	KPRPSPPP
Ycraving detail(-	ULPPPPPP
Ycrazy food()	PPLPUPPP
Ycut detail(-	PROPOPPP
Ycut food()	SQNOQPPP
Yday #02	ZPPPPLKP
Yday #03	TPPPPMOP
Yday a	LPPPPUPP
Yday food2	NQOPSPPP
Yday food3	KUPPPPPP
Ydid detail(-	NTPPNPPP
Ydid food-)	PWOPJPPP
Ydinner #unit	QPPPPSMP
Ydinner a	MPPPPSPP
Ydinner detail(-	OVNPMPPP
Ydinner energy	NPPPPSLU
Ydinner food()	LVOPPPPP
Ydipped food()	JUPPRPPP
Ydipped food(-	OYHPPPPP
Ydirty food()	PLUPPPPP
Ydirty food(-	PNTPNPPP
Ydog food2	OPUPMPPP
Ydown food()	PSNPPPPP
Ydrank #w0	NPPPPPTN
Ydrank detail	ROVPIPPP
Ydrank food()	PNVPLPPP
Ydrank food2	WKNPOPPP
Ydrank measure	PTPPPLPP
Ydrank unknown1	UOPPLPPP
Ydrink chatter(-	PKPPUPPP
Ydropped food()	MNVPPPPP
Yduring food()	VNMPPPPP
Yeach detail	JOXPOPPP
Yeach food()	OUOOOPPP
Yeach food(-	PVNPLPPP
Yeat detail	NPJPYPPP
Yeat food()	NMLRYPPP
Yeating a	LPPPNVPP
Yeating detail(-	SJSPPPPP
Yenergy food()	OOYPIPPP
Yenergy food3	MOQPTPPP
Yenergy unknown1	LPPPUPPP
Yenjoyed #exact	NPPPPSPP
Yenjoyed a	HPPPPXPP
Yenjoyed chatter	POKPXPPP
Yenjoyed chatter(-	LVOPOPPP
Yenjoyed detail	QMNOVOOO
Yenjoyed food()	OMHO_OPO
Yenjoyed food(-	LQKPZPPP
Yenjoyed food-)	OMLPXPPP
Yenjoyed food2	JTKOYOPP
Yenjoyed food3	KRNPVPPP
Yenjoyed measure	KRQPVNNO
Yenjoyed unknown1	HPOPZPPP
Yenjoyed unknown2	YLNPNPPP
Yevening food()	QQOPPPPP
Yeverything food()	MMPPVPPP
Yeverything food(-	PTNPOPPP
Yfarmer food()	PPMPSPPP
Yfilled chatter(-	ONUOOPPP
Yfilled detail(-	PKWPOPPP
Yfilled food()	MNSOWOOO
Yfilled food(-	PLTORPPP
Yfilled food2	NOSPRPPP
Yfilled unknown3	JORPUPPP
Yfilling food()	OOKPWPPP
Yfinely detail	OONPUPPP
Yfinish food()	NOOTPPPP
Yfood food()	KVOPPPPP
Yfor #01	VPPPPKOP
Yfor #w1	TPPPPQKP
Yfor aunit	TPPPPLOR
Yfor chatter	[NOOJPPP
Yfor food()	UNNPPPPP
Yfor food2	VOOONPPP
Yforgot food()	RKPSPPPP
Yfridge food()	LXOPNPPP
Yfrom #02	KPPPPVPP
Yfrom #03	LPPPPUOP
Yfrom #exact	OPPPPWJP
Yfrom #unit	MPOPPULS
Yfrom #w0	LPOPPMWQ
Yfrom a	UPPPPLOP
Yfrom detail(-	PJVPPPPP
Yfrom food()	UBZOQPPP
Yfrom food(-	VGVONPPP
Yfrom food3	SKSOQPOP
Yfrom measure	XPPPPOLN
Yfrom seller	UOOOOPOP
Yfrom unknown2	KPTPQPPP
Yfrom unknown3	SONOQPPP
Yfull food()	NMVOQPPP
Yfull food(-	OUOONPPP
Yfull measure	IPPPORWP
Yfully food()	PNNPTPPP
Ygarden detail	ULPPPPPP
Ygarden food()	OUKPRPPP
Ygarden unknown1	KPPPUPPP
Ygardenia food(-	PWNPKPPP
Yget #01	TPPPPONP
Ygirl food()	TNOPPPPP
Ygive a	UPPPPLPP
Ygoing food()	YLOONPPP
Ygot #02	KPPPPRSP
Ygot chatter	SSOPMPPP
Ygot food()	QSPOMPPP
Ygrabbed a	NPPPPSPP
Ygujju food()	PMVPNPPP
Ygym food()	KZLPPPPP
Yhad #01	KPPPPQQS
Yhad #02	KPPPPOUR
Yhad #03	IPPPPTTP
Yhad #w0	MPOPPOXN
Yhad #w2	VMOPOOQO
Yhad #w3	MOPPOQUP
Yhad asize	NPPPOOUP
Yhad chatter	VQQONOOO
Yhad chatter(-	ULQPOPPP
Yhad chatter--	OPWPLPPP
Yhad detail	NQVOMOOO
Yhad detail(-	QWJOROOO
Yhad energy	OPPPOWSJ
Yhad food()	LXTOMNNO
Yhad food(-	QVNOPNOO
Yhad food-)	NLPOZOOO
Yhad measure	JQROORUO
Yhad unknown1	_NNOGOOO
Yhad unknown2	WNOOOOOO
Yhad unknown3	YLNOOPOP
Yhand food()	MPQPTPPP
Yhand food2	KPQPUPPP
Yharajuku food()	POVPKPPP
Yhas food()	PLWPMPPP
Yhas food(-	ONSPOPPP
Yhave #w2	MPPPPPSP
Yhave food()	VKNSOPPP
Yhaving food()	TLPPPPPP
Yhelga food()	PTRPJPPP
Yhes a	RPPPPNPP
Yhold food()	NNMXPPPP
Yhold food(-	PMOUOPPP
Yhome food()	PPSOOPPP
Yhome food2	ONVPNPPP
Yhotel food()	PUMPNPPP
Yhour chatter	LPPPTPPP
Yhovi food()	PWOPKPPP
Yhow food()	VMNPOPPP
Yi chatter	ZNOPKPPP
Yi detail	UMQPNPPP
Yi detail()	TLRPPPPP
Yi food(-	NSQOQPPP
Yi food2	UONOOOPP
Yi measure	UOPPPNOP
Yi unknown2	VNQPNOPP
Yi unknown3	XMNPNOPP
Yim a	UPPPPKPP
Yim food()	TMOPPPPP
Yinside food()	MMSPTPPP
Yinto detail	RIUPPPPP
Yinto figure	KPPPUPPP
Yinto food2	SLPPQPPP
Yinto measure	PPOPWOLO
Yinto unknown1	JPPPVPPP
Yinto unknown3	IPSPTPPP
Yis a	TPPPSIOP
Yis detail(-	SHWPOPPP
Yis food()	SHXOOPPP
Yisnt food()	PTNPOPPP
Yit detail	QUKPOPPP
Yit food()	NWMOOPPP
Yit food(-	PWJPPPPP
Yizakaya food()	NUNPPPPP
Yjump chatter	LPPPTPPP
Yjust #w2	LPPPPNVP
Yjust a	LPPPPUPP
Yjust food()	JP^OJPOP
Yka food()	UMOPOPPP
Ykind detail(-	POWPKPPP
Ykind food()	OPMPUPPP
Yknow food()	NOXOMPPP
Ylater a	KPPPPVOP
Yleft #w0	SPNPPMOS
Yleft aunit	VPPPPMMP
Yleft food()	MSNSOPPP
Yleg food()	PVKPPPPP
Yleg measure	LPPPSPRP
Yless detail	PPKPVPPP
Ylike #03	IPPPPRSS
Ylike #04	KPPPPPUP
Ylike #w3	KPOPOUSP
Ylike #w4	JPPPPUSP
Ylike a	XPPPPHQP
Ylike chatter	VOOPMPPP
Ylike detail	TPNPOPPP
Ylike detail(-	UKPPPPPP
Ylike food()	ZLNOOPPP
Ylike food2	ULOPOPPP
Ylike unknown3	ULOPPPPP
Ylist food()	[KKPPPPP
Yliterally food()	OOUPMPPP
Ylog a	KPPPPUPP
Ylondon detail	NMYPMPPP
Ylondon food(-	PJUPQPPP
Ylong detail	SPKPSPPP
Ylong food2	MOOPVPPP
Ylost #exact	TPPPPLPP
Ylunch #exact	WPPPPIQP
Ylunch a	VPPPPJPP
Ylunch food()	M^KOMOPP
Ylunch food(-	LSRPQPPP
Ylunch food2	UNOPOPPP
Ymade #unit	QPNPPTON
Ymade chatter	XNMPNOPP
Ymade detail	MMWPOPPP
Ymade detail(-	MOUPPPPP
Ymade food()	IPZOOOPP
Ymade food(-	IRWPOPPP
Ymade measure(-	ONUPPPPP
Ymade unknown3	KSPPRPPP
Ymake food(-	VJPPPPPP
Ymaking food()	YJOOOPPP
Ymarket food()	PSMPQPPP
Ymate food-)	PPVPJPPP
Ymaybe #w3	LPPPPRSP
Ymaybe #w4	MPOPPPUP
Yme #02	KPPPPUPP
Yme detail(-	TLPPPPPP
Ymeal #02	UPPPPKPP
Ymeal detail	VLRPMPPP
Ymeal food(-	POXPJPPP
Ymean food()	MMWPOPPP
Ymeaning food()	PJVPPPPP
Ymicrowave detail	JQPPUPPP
Ymicrowave food()	PPKPUPPP
Yminute food()	OMOPUPPP
Yminute food(-	PMNPVPPP
Ymix detail	OOLPVPPP
Ymix food()	ONNPUPPP
Ymodest detail	LQTPPPPP
Ymore food()	PWHOSPPP
Ymorning a	KPPPPXMP
Ymostly food()	LNWOPPPP
Ymum food()	JVPPRPPP
Ymy chatter	UMOPOPPP
Ymy chatter(-	TLPPPPPP
Ymy detail(-	OVMPOPPP
Ymy food()	STLOPPPP
Ymy food(-	KYNPOPPP
Ymy food2	TNOOPPPP
Ymy food3	UNOPOPPP
Ymy measure	VOOPPONO
Ymy measure()	SOPPPNPP
Ymy unknown1	SOPPOPPP
Ymyself detail	UKOPQPPP
Ymyself food()	NQRPPPPP
Ymyself food(-	PMTPPPPP
Ynear food()	VNMOPPPP
Ynew food()	UJMPUPPP
Ynight food()	MYNPMPPP
Ynight food2	NWMPMPPP
Yno #01	SPPOYJLP
Yno #02	TPPOVJMP
Yno #03	SPPORNNP
Yno #exact	PPPPPYKN
Yno detail	OOPYJPPP
Yno detail(-	QLKXPPPP
Yno food()	LJK\`RPOP
Yno food(-	TGLXQPPP
Yno food2	GQOZPPPP
Yno food3	JOOWRPPP
Yno measure	JPNRQPWN
Yno unknown3	EPOWVPPP
Ynorth food()	PMUPNPPP
Ynot #w1	UPPPPOMP
Ynot detail	VPKOPPPP
Ynot detail(-	PLPPUPPP
Ynot food()	XOJMSPPP
Ynote food()	UMNPPPPP
Ynow #w0	UPPPPPLO
Yoff a	UPPPPKPP
Yoff energy	UPPPPPQK
Yoff food()	OOMTQPPP
Yoh a	LPPPPTPP
Yokay food()	NVOPOPPP
Yold food()	PMQPQPPP
Yonly #w0	MPNPPRUM
Yonly a	LPPPPTPP
Yonly food()	OUPPMPPP
Yordered detail	VKPPPPPP
Yother #w0	UPPPRPJO
Yout #exact	OPPPPULP
Yout food()	TIPUNPPP
Yout measure	VPPPPPKP
Yover aunit	NPPPPTPP
Yover detail	VNOPNPPP
Yover food()	KWRMPPPP
Yover food-)	MPOPUPPP
Yover food2	PQNPRPPP
Yover unknown3	KQTPPPPP
Ypaper food()	MOTOQPPP
Ypassed food()	VLOPOPPP
Ypast #w2	TPPPPPLP
Yper measure	VPPPPPKP
Yperfectly detail	TMOPPPPP
Ypersonal food()	OOVPLPPP
Ypick food(-	PLZPJPPP
Ypicked food()	NRUPKPPP
Ypiping detail	VNOPNPPP
Yplane food()	PUOPMPPP
Ypm food()	JYPOOPPP
Ypopped chatter	KNOPWPPP
Ypost food()	PSIPTPPP
Ypre detail	NPMPUPPP
Yprep food()	PJSPSPPP
Yprepared a	LPPPPTPP
Yprepared food2	NOOPTPPP
Yproblem measure	PPPPKPVP
Yproper food()	PMMPVPPP
Ypub chatter	LPVPNPPP
Ypub food()	NUMPPPPP
Yquaker food(-	PLNPVPPP
Yquick #05	LOPPPPPU
Yquitting food()	UMOOPPPP
Yreading food()	XKMPPPPP
Yready chatter	KPPPVPPP
Yready detail	NPLPUPPP
Yready detail(-	PWKPOPPP
Yremedy food()	PKSPRPPP
Yroom unknown1	MPPPSPPP
Yround food()	LPTPQPPP
Ysaid #exact	LPPPPUPP
Ysavoured detail(-	PTLPPPPP
Ysavoured food2	SNPPPPPP
Ysecond food()	NVOPOPOP
Ysee food1	LPVPOPPP
Yself food2	NPMPVPPP
Ysent food()	JVPPPPPP
Yset food()	OJ_PIPPP
Yset food(-	PNZPIPPP
Yshare food()	OMWPMPPP
Ysince detail	UNNPOPPP
Ysince food()	VOPPLPPP
Ysingle food2	KXNPOPPP
Ysingle measure	IPPPPQVP
Ysipped detail	VLPPOPPP
Ysize a	TPPPPLPP
Ysized measure	JOPPOWQP
Yslow food()	KUSONPPP
Ysmothered food()	ROKPUPPP
Ysnack #01	TPPPPLPP
Ysnack detail(-	OVOPLPPP
Ysnack food()	J^RPHPPP
Ysnack measure	ROOPUNNP
Ysnacked chatter	KSTPNPPP
Ysnacked food()	NPOPTPPP
Ysnacked food(-	PLTPQPPP
Ysome detail(-	PTMPPPPP
Ysome food()	IYSNNPPP
Ysome food(-	MVPPMPPP
Ysorry #02	LPPPPPTP
Yspecial food()	PNXPJPPP
Ysplit detail	SLSPOPPP
Ysplit food-)	POMPUPPP
Yspread detail	KRTPNPPP
Yspring food()	SNNPSPPP
Ystall #04	VPPPPPKP
Ystandard detail	NPNPUPPP
Ystart food()	KYLPPPPP
Ystirred food()	PLVPOPPP
Ystole #02	KPPPPUPP
Ystole #03	LPPPPTPP
Ystole chatter	TMPPPPPP
Ystore #unit	OPPPOMUP
Ystrength food()	PMNPUPPP
Ysuch a	WPPPPIPP
Ysuper food()	PNVPKPPP
Ysuper measure()	UOPPNNPP
Ytable #03	UPPPPKPP
Ytake #03	NPPPVPLP
Ytekka food()	PMVPNPPP
Ytemple #01	NPPPPLVP
Ythan food()	VLOPPPPP
Ythanksgiving food()	NQUPMPPP
Ythat #w1	VPPPPNLP
Ythat a	XPPPPIPP
Ythat detail	JQTPRPPP
Ything #w1	TPPPPNOP
Ythoda food()	KUPPPPPP
Ythose #w2	UPPPPNMP
Yto #exact	JPPPPQSR
Yto asize	KPPPPVPP
Yto aunit	JPPPPSSP
Yto detail	UMOPPPPP
Yto food()	XKMQOPPP
Yto food(-	UPKPPPPP
Yto food2	TNOPOPPP
Yto measure	SOPPOOQP
Ytoday food()	TSJPOPPP
Ytogether a	LPPPPTPP
Ytoo detail	SPNPOPPP
Ytook #w1	KPPPPPUP
Ytopped food(-	OVLPPPPP
Ytopped food2	OTKPRPPP
Ytopped food3	NMVPPPPP
Ytossed food()	RKSPPPPP
Ytown #01	PPPPTMPP
Ytown detail(-	PLPPTPPP
Ytried a	VPPPPJPP
Ytype food1	KONPWPPP
Yuh a	JPPPPWPP
Yuh detail	NMUPPPPP
Yuh detail(-	PRLPSPPP
Yum chatter	UNOPNPPP
Yum food()	HYRPNPPP
Yundefined #0.00	OLNOVVNO
Yundefined #0.002	XMNPOOOP
Yundefined #0.003	XMOPNOOP
Yundefined #0.004	XNPPMOOP
Yundefined #0.02	RLOOOVPO
Yundefined #0.03	XMOPOOOP
Yundefined #0.04	WLPPONPP
Yundefined #0/00	QLPOMVPP
Yundefined #0/000	ZMNONNOO
Yundefined #0/00size	OMPPMTTP
Yundefined #01	RMOOMSUO
Yundefined #01size	OMOONTUO
Yundefined #02	PNONNUQO
Yundefined #02size	NLOPNVTP
Yundefined #03	QONONTSO
Yundefined #03size	NMOPOVSP
Yundefined #exact	RLMNMSTR
Yundefined #unit	QMNNMVRP
Yundefined #w0size	QMOONUQP
Yundefined #w1	QNOOOQRP
Yundefined #w1size	ONNPNPVP
Yundefined #x1	OMOPNSVP
Yundefined #x2	ONOOMOYO
Yundefined #x3	OOPPMPVP
Yundefined a	SMOOPTOO
Yundefined aexact	QMPPMWOP
Yundefined asize	SLOONTQO
Yundefined aunit	VMNOMRQO
Yundefined chatter	RTSNRLMN
Yundefined chatter()	QWTOLLNN
Yundefined chatter(-	O\\RMOLMN
Yundefined chatter--	NNROWONO
Yundefined detail	PVSOQLMM
Yundefined detail()	IWVNRMNN
Yundefined detail(-	M[UMQLMM
Yundefined detail--	NOTNXMNN
Yundefined energy	QLOONQRS
Yundefined figure	TTPONNOO
Yundefined food()	O[WLQKKL
Yundefined food(-	N]TLRKLM
Yundefined food-)	ORSNYLLM
Yundefined food--	OQQNYMMN
Yundefined food1	VQRNOMNN
Yundefined food2	PTXMPLMM
Yundefined food3	STTMQLMM
Yundefined measure	QLQNOTQQ
Yundefined measure(-	NXSNOMNN
Yundefined measure--	NLNO^ONO
Yundefined milk()	LYNOPNOO
Yundefined milk(-	NWNOQNOO
Yundefined milk-)	ONOOWOOO
Yundefined seller	SUPOPMNO
Yundefined seller()	H]PPOMPP
Yundefined seller(-	N]QNLMNN
Yundefined unknown1	VPPNRMNN
Yundefined unknown2	KUTNTMNN
Yundefined unknown3	PZRNPLMM
Yunder food()	OOSOPPPP
Yuni unknown1	MPPPSPPP
Yup aunit	KPPPPVPP
Yup chatter	YNPPKPPP
Yup food(-	MPTPOPPP
Yup food-)	OMOPXOPP
Yup food2	VNNPOPPP
Yusual food()	KOZPLPPP
Ywalk food()	TMMPSPPP
Ywant food()	RPOPOPPP
Ywanted food()	VKPPPPPP
Ywas #02	KPPPPRSP
Ywas asize	KPPPPWPP
Ywas chatter	SMMOVOOO
Ywas chatter(-	NPSOROOO
Ywas detail(-	MUOOROOO
Ywas energy	SPPPPNSM
Ywas food()	KRONYOOO
Ywas food(-	HRTOVOOO
Ywas food-)	NNOOWOOO
Ywas food--	OLOPWPPP
Ywas food1	RPOPQPPP
Ywas food3	LNNPZPPP
Ywas measure	PPPOUPLO
Ywas unknown1	MNOOXOOO
Ywas unknown2	\\NLPMOOP
Ywatching a	TPPPPLPP
Ywatching food()	VOKPPPPP
Yweek #02	SPPPPLQP
Yweighed detail	IPXPPPPP
Ywell #w0	LPPPPPVO
Ywent food()	VLOPPPPP
Ywere detail	UKPPPPPP
Ywere food()	IXSOMPPP
Ywhile food()	WNLOPPPP
Ywhipped food()	OLSPSPPP
Ywithout chatter	NOOUPPPP
Ywithout detail	LPLUSPPP
Ywithout detail(-	NOLWPPPP
Ywithout food()	ILJcOPPP
Ywithout food(-	OKLZPPPP
Ywithout food2	IPOVRPPP
Ywonder food()	PTLPPPPP
Ywork food()	NTTOKPPP
Yworth a	SPPPPMPP
Ywrapped food()	OMWPNPPP
Yyour food()	VNMPPPPP
Zabout aunit	UPPPPJRP
Zabout detail	TQOPNPPP
Zabout food()	LTRPOPPP
Zabout food(-	MVPPMPPP
Zabout food--	PTPPMPPP
Zactually a	YPPPPGPP
Zadded aunit	VPPPPKPP
Zadded chatter	IPOOYPPP
Zadded detail	KQLPZOOO
Zadded food()	MKIQ\`OOP
Zadded food2	LPJP[PPP
Zadded unknown1	MOOPVPPP
Zafter #02	KPPPOVQP
Zafter detail	SNQPNPPP
Zafter food()	PVOPLPPP
Zafter food(-	OVOPOOPP
Zafter food3	NTOPPPPP
Zafter unknown3	SPNPPPPP
Zagain a	UPPPPKPP
Zagain food()	URLPNPPP
Zair food()	KROTPPPP
Zair unknown3	ULOPPPPP
Zall a	WPPPPJPP
Zall chatter	UNPPOPPP
Zall energy	OPPPPOLW
Zall food2	QNTPLPPP
Zall food3	UKPPPPPP
Zalready food()	PKVPOPPP
Zalso food2	POUPLPPP
Zaltogether #unit	NPPPPNOV
Zaltogether food()	PWOPLPPP
Zam detail	PPUPKPPP
Zam figure	WKPPOPPP
Zanimal food()	MUNPOPPP
Zanyway a	VPPPPJPP
Zare food()	XIOPOPPP
Zaround a	KPPPPVPP
Zas chatter	UNRPKPPP
Zas detail()	VMMPOPPP
Zas unknown2	UPLPPPPP
Zat #02	LOPPOXOP
Zat #03	NOPPQSNP
Zat #w1	KPPPPTRP
Zat #w2	KMPPOQUR
Zat a	KOPPPVPP
Zat asize	TPPPPPMP
Zat chatter	SMPPQPPP
Zat detail	PNVONOPP
Zat detail(-	NXOOMPPP
Zat food(-	QUNPMOOO
Zat food1	ONRPQPPP
Zat food3	NRMPTOPP
Zat measure	LQPPUQOO
Zat unknown1	SNRPNOPP
Zat unknown3	NRSPNPPP
Zate #exact	VPPPPMMP
Zate a	ZPPPPFPP
Zate aunit	USPPPHPP
Zate detail	VKQPOPPP
Zate food()	VMPOPOPO
Zate food1	KORPUPPP
Zate measure	SRTPQKLP
Zate unknown2	WMOOOOPO
Zbad #w2	UPPPPMNP
Zbasically food()	MOUPOPPP
Zbc food()	LTPROPPP
Zbeach food1	KUPPPPPP
Zbeach unknown3	UMOPOPPP
Zbecause food()	HXORPPPP
Zbefore #w4	LPPPPUPP
Zbefore food()	OSTPLOPP
Zbefore food(-	OUMPPPPP
Zbefore unknown3	KSOPSPPP
Zbetween a	IPPPPWPP
Zbetween food()	LK[POPPP
Zbirthday food2	LSOPRPPP
Zblended food()	NLQPUPPP
Zbone #03	LPPPPTPP
Zbone food()	LTNPSPPP
Zboth a	LPPPPUOP
Zboth food()	TLQPPPPP
Zbreakfast chatter	SOOPOPPP
Zbreakfast chatter(-	MTPPPPPP
Zbrought food()	VJPPPPPP
Zbuffet detail	KUPPPPPP
Zby unknown3	WLPPNPPP
Zcafe #exact	PPPPRSKP
Zcafe a	IPPPOYPP
Zcafe detail(-	PTPPLPPP
Zcafe food()	NXOPLPPP
Zcame food()	[FOPPPPP
Zcat food()	UKPPPPPP
Zclass food2	TOOPNPPP
Zcombo #unit	POPPTPMP
Zcombo food()	JVPPPPPP
Zcovered food()	NPUPMPPP
Zcovered food(-	PLTPQPPP
Zday #0/00	TNPPPNPP
Zday #03	TPPPSLNP
Zday #05	TNPPPOPP
Zday chatter(-	OTOPOPPP
Zday detail	XKNPPPPP
Zday food()	UKRPOPPP
Zday food2	UNLPQPPP
Zday measure	VPOPPMOP
Zday unknown2	UONPNPPP
Zdeal #01	VPPPPKPP
Zdecadent a	JPPPPVPP
Zdinner chatter	UQPPKPPP
Zdinner chatter()	UMOPOPPP
Zdinner unknown2	TMPPPPPP
Zdinner unknown3	WJPPPPPP
Zdipped food()	LPUPOPPP
Zdipping food()	OWLPOPPP
Zdo food2	TLPPPPPP
Zdog food()	TLPPPPPP
Zdone food2	ULPPPPPP
Zdone unknown3	RNPPPPPP
Zdont aunit	JPPPPVPP
Zdown #exact	WPPPPLNP
Zdrank a	VPPPPJPP
Zdrink a	MPPPPUPP
Zdrink chatter	LPPPUPPP
Zdrink food()	NNOOVPPP
Zdrink unknown3	OUOPNPPP
Zeach #exact	OPPPPH[N
Zeach a	LPPPPTPP
Zeach chatter	WLOPOPPP
Zeach food(-	NWLPOPPP
Zeasy food()	PUOPMPPP
Zeaten detail	NQSRLPPP
Zeaten food()	VNNPOPPP
Zeaten food2	NPMPUPPP
Zeating food()	XJOPPPPP
Zepisode a	UPPPPKPP
Zepisode measure	NPOPPPVN
Zer food()	PNOPTPPP
Zeverything a	KPPPVOPP
Zeverything measure	PUPPPLPP
Zfilled #w0	PPOPRLNV
Zfilled a	KPPPPUPP
Zfilled food()	NQRPPOPP
Zfilled food2	JTPPRPPP
Zfilm a	UPPPPKPP
Zfilm food()	TLPPPPPP
Zfinished detail	MTOPPPPP
Zflatmate food()	VJPPPPPP
Zfor #02	UOPPOQLP
Zfor #exact	JPPPPTRP
Zfor #w2	TMPPPNOS
Zfor chatter	QMMOVPPP
Zfor detail	QLKO[OOO
Zfor energy	NOPPPLQW
Zfor food()	QTMNROOO
Zfor food(-	SKPOSPPP
Zfor food-)	QNMPVPPP
Zfor food1	MOOPVOPP
Zfor food3	IVLOWOOO
Zfor measure	NROPXLNO
Zfor unknown2	VKPPPPPP
Zfriend #w0	PPOPOPNT
Zfriend food()	LUPPOPPP
Zfrom #02	KOPPPQUP
Zfrom #w3	LMPPPYOP
Zfrom a	EPPPO]PP
Zfrom detail	ZTLPHOPP
Zfrom food2	MTMPSPPP
Zfrom measure	PMTPPOPP
Zfryer chatter	MTPPOPPP
Zfull #0/00	OSTPOMNP
Zfull #w0	RSPPPKPP
Zfull food()	KUPPPPPP
Zgarden aunit	NPPPPQRP
Zgarden food(-	OVPPKPPP
Zgirl food()	WJPPPPPP
Zgo #01	OPPPPULP
Zgo a	MPPPTPOP
Zgoing chatter	SMPPPPPP
Zgood #02	JPPPPVPP
Zgot a	YPPPPGPP
Zgot chatter	WLPPNPPP
Zgot food()	TMPPPPPP
Zgot food(-	KUPPPPPP
Zgot food2	WKPPPPPP
Zguy food3	KUPPPPPP
Zhad #02	VPPPPPKP
Zhad #unit	YPPPPNKO
Zhad a	VPPPPJPP
Zhad chatter	_KOOJOOO
Zhad detail	TKSPOPPP
Zhad energy	UPPPPPPL
Zhad food()	SPSOLOPP
Zhad food(-	UKRPOPPP
Zhad food2	VNONPPPP
Zhad food3	WLOPNPPP
Zhad measure	[OOPMJOP
Zhad seller	\\IOPNPOP
Zhad unknown3	UKQPPOPP
Zhand #02	MNPPTSNP
Zhand food(-	PVLPNPPP
Zhearty food()	PPTPLPPP
Zher #w0	OPPPPVMN
Zher food()	YJNPOPPP
Zhis #02	LPPPPUPP
Zhis #03	LOPPPTPP
Zhmm food()	TLPPPPPP
Zhome chatter	VMOPNPPP
Zhonestly a	UPPPPKPP
Zhour #w0	VOPPPJPP
Zhour figure	LWPPNPPP
Zhouse food()	VMNOPPPP
Zhumble aunit	VPPPPJPP
Zhungover a	VPPPPJPP
Zi #w0	MPOPPWON
Zi #w1	TPPPPMOP
Zi a	^PPPPAQP
Zi asize	UPPPPLPP
Zi aunit	YPPPPGPP
Zi chatter	\`HOOLOOO
Zi chatter(-	SPOPOPPP
Zi food()	VOPONOPO
Zi food(-	TLPPRPPP
Zi food1	NSOOROOO
Zi measure	QSOPNMSP
Zi measure()	WPPPPLNP
Zi unknown3	ZHOPPPPP
Zinnocent food(-	PTOPNPPP
Zinside detail(-	NNVPOPPP
Zinside food()	LH]QOPPP
Zinside food(-	OIXPQPPP
Zinto chatter	OPVPLPPP
Zinto detail	QOSPNPPP
Zinto food()	KNXPOPPP
Zinto food1	KOVPPPPP
Zis chatter	QNRPPPPP
Zis food()	VLMPPPPP
Zis food(-	[FOPPPPP
Zis food3	UNOPPPPP
Zish #03	UPPPOMOP
Zish #05	IOPPPPSV
Zit #0/00	LPOOOOXP
Zit #w0	KPOPPOUR
Zit chatter	WOQOLOOO
Zit detail	RLTPNPPP
Zit food()	KOVPRPPP
Zit food(-	NOXPLPPP
Zjust food()	SRLQOPPP
Zjust food(-	TMPPPPPP
Zka food(-	PVMPMPPP
Zkind detail	RPRPLPPP
Zkind detail(-	TIRPPPPP
Zkind food()	OMXPLPPP
Zkind food3	VPLPOPPP
Zlater food()	MVMPPPPP
Zleft energy	WPPPPNPK
Zleft food()	SPROLPPP
Zleft food(-	LTPPPPPP
Zlike #w2	OLPPPVPP
Zlike a	LPPPPUPP
Zlike aunit	MPPPPVNP
Zlike food()	KXOPMPPP
Zlike measure	VMPPPNPP
Zlike unknown2	TPOPOPPP
Zlong food(-	PKWPNPPP
Zlong food-)	PMLPWPPP
Zlot a	UPPPPIRP
Zlunch a	XPPPPIPP
Zlunch chatter	ZGPPPPPP
Zlunch energy	NPPPPOPT
Zlunch food()	PWPPJPPP
Zlurpak detail	MPVPNPPP
Zmade #w2	NKPPPWPP
Zmade chatter	ONNPVPPP
Zmade food2	TMOPPPPP
Zmade unknown3	VLPPOPPP
Zmaking food()	UKPPPPPP
Zmasti unknown1	KPPPVPPP
Zme detail	WLNPPPPP
Zme food()	XJRPNPPP
Zme food2	WMONOPPP
Zmeal #unit	PSPPSMMP
Zmeal detail	KTLPVPPP
Zmeal food1	MTPPPPPP
Zmiddle food()	OKWPOPPP
Zmine food()	VKPPPPPP
Zminute figure	LSPPSPPP
Zmom chatter	LPSPQPPP
Zmonth detail	TNOPNPPP
Zmore #w2	QPPPOKVO
Zmore a	LPPPPTPP
Zmore food()	KXOPPPPP
Zmorning a	TPPPPMOP
Zmorning food()	LVPPNPPP
Zmovy measure	NNPPPUPP
Zmum aunit	SPPPPMPP
Zmy #01	UOPPPNNP
Zmy #w2	JPPPPSSP
Zmy chatter	VPOPMPPP
Zmy detail	TORPMPPP
Zmy detail()	MTPPPOPP
Zmy food()	WLPOOPPP
Zmy food1	XMOPMPOP
Zmy food2	XLNPOPPP
Zmy measure	MORPPVMP
Zmy unknown1	WOPPKPPP
Zmy unknown3	UOOPNPPP
Znana a	MPPPPTPP
Znana unknown3	KUPPPPPP
Zneeded food()	UKPPPPPP
Znew food()	OTPPNPPP
Znice food()	ULPPPPPP
Znight food()	YHQPOPPP
Znormal a	LPPPPPTP
Znothing detail	OJWPPPPP
Znothing food()	MQVPMPPP
Znow #w0	NPPPPNVO
Zoff detail	WJPPOPPP
Zoff food()	IUPPRPPP
Zold chatter	IPWPPPPP
Zonly #02	SPPPOIUP
Zonly #exact	NPPPPMUP
Zonly detail	LRTPNPPP
Zonly food()	NNWOOPPP
Zonly food(-	LTPPPPPP
Zonly food-)	PLOPUPPP
Zonly food2	KMVPRPPP
Zonly measure	TONPQOOP
Zordered food()	WJPPPPPP
Zother food()	MQIPYPPP
Zother unknown1	MPPPTPPP
Zour food()	VJPPPPPP
Zout #04	SOPPPNPP
Zout chatter	UOOPNPPP
Zout detail	UOLPPPPP
Zout food()	PSOPNPPP
Zout food(-	UMOPOPPP
Zout unknown2	UOOPNPPP
Zoven food()	XOKPOPPP
Zover chatter	TLROOPPP
Zover detail(-	OMUPOPPP
Zover food()	MLVPRPPP
Zover food-)	PNMPVPPP
Zover food2	TORPLPPP
Zover unknown3	KRRPRPPP
Zpacked unknown2	KPVPPPPP
Zpalm a	KPPPPUPP
Zpan measure	MUPPPOPP
Zplace food()	SMQPOPPP
Zpm #01	VPPPPOLP
Zpm figure	WJOPQOPP
Zpm food()	LURONPPP
Zpod #w2	ZOPPPGPP
Zpod food()	SLRPPPPP
Zprep chatter	WPPPIPPP
Zprep chatter(-	ULPPPPPP
Zquick a	UPPPPLPP
Zready energy	OPPPPVNM
Zready food()	OKPPWPPP
Zremoved food2	LPVPOPPP
Zremoved unknown2	KPVPOPPP
Zrest #w0	KPOPPPWO
Zride unknown2	JSPPSPPP
Zroad unknown3	VMOPOPPP
Zroom chatter	JPVPPPPP
Zrun food()	ZHPQNPPP
Zsame #unit	PPPPPTMP
Zsat food()	VOMPNPPP
Zsay unknown3	ULPPPPPP
Zsecond a	IPPPPSTP
Zsecond food()	MWNPNPPP
Zshell detail	JSSPOPPP
Zshell food()	LPUPOPPP
Zshop food()	XMLPOPPP
Zsingle a	GPPPQXPP
Zsingle chatter	KSPPRPPP
Zsize food3	VPNPLPPP
Zsize measure	LPNPOPWP
Zsized food()	WIPPPPPP
Zskin a	LPPPSROP
Zsnack chatter	UNOPOPPP
Zsofa food()	TLPPPPPP
Zsome aunit	NPPPPSPP
Zsome food()	RTLOPPPP
Zsome unknown3	UONPNPPP
Zsorry #02	WPPPPIPP
Zsorry #exact	WPPPPLMP
Zsorry #w2	UPPPPKPP
Zspread food()	PVLPOPPP
Zstall chatter	TOPPMPPP
Zstall detail	KVOPPPPP
Zstall food()	QQMPQPPP
Zstart a	UPPPPLOP
Zstop #02	UPPPPNNP
Zstore food()	RQLPQPPP
Zstraight food()	LSNPSPPP
Zstreet food()	[NLPLPPP
Zstyle chatter(-	OSPPOPPP
Zstyle detail	LNLPZPPP
Zstyle food()	PLKPYPPP
Zstyle food-)	WOPPKPPP
Zstyle food2	KPNPWPPP
Zstyle food3	PPNPSPOP
Zteam food()	RLSPPPPP
Zthat a	WPPPPJPP
Zthat aunit	VPPPPJPP
Zthat food()	MVNPOPPP
Ztheatre measure	RPPPPNPP
Zthem #02	MPPPPPSP
Zthem #w2	MPPPPOUP
Zthem chatter	UPPPKPPP
Zthem food()	NQSOOPPP
Zthi #exact	TPPPPLPP
Zthing food(-	PKVPNPPP
Zthing measure	KPOPMPYP
Zthrough food()	KQTPOPPP
Ztill a	VPPPPJPP
Ztime #w0	UPPPPMNP
Ztime food()	RNQPOPPP
Zto chatter	SRPPMPPP
Zto food()	QULOPOPP
Zto food1	UQOPLPPP
Zto unknown1	XNOPMPPP
Ztoday detail	TRLPOPPP
Ztoday food()	SJPSQPPP
Ztogether food()	PLWPNPPP
Ztoo a	KPPPPUOP
Ztoo food()	OXMOOOOO
Ztook food3	VKPPPPPP
Ztop food()	NTRQLPPP
Ztop food(-	OTOPOPPP
Ztop food2	KSUPNPPP
Ztopped chatter	KUPPPPPP
Ztopped detail(-	PLTPPPPP
Ztopping a	UPPPPKPP
Ztopping chatter	MQPPSPPP
Ztopping food()	JTTNPPPP
Ztopping food3	KPUPPPPP
Ztopping measure	NPPPOPTP
Ztotal #exact	OPPPPMNV
Ztown chatter	HXPPPPPP
Ztrain food()	TLTPLPPP
Ztreat asize	TPPPPMPP
Ztuesday food()	WIPPPPPP
Ztype detail(-	PPJPWPPP
Ztype food()	MOKPZPPP
Ztype food1	LPOPUPPP
Zugh food()	TKPPRPPP
Zundefined #0,0005	YNOPMOOP
Zundefined #0,02	MJPPPZPP
Zundefined #0.00	MLNOXWMO
Zundefined #0.003	WMOPOOOP
Zundefined #0.004	XMPPMOOP
Zundefined #0.02	QMOOLYRO
Zundefined #0.03	XMOPOOOP
Zundefined #0/00	KLNOMWUR
Zundefined #0/000	WOOPONOP
Zundefined #0/00size	OMPPMTTP
Zundefined #01	LLNNOYSO
Zundefined #01size	MMOONVTO
Zundefined #02	IONNPYSP
Zundefined #02size	NMOONUUO
Zundefined #03	KPNOOXRO
Zundefined #03size	PMOPOXOO
Zundefined #04	QOPOQSOO
Zundefined #05	LRPORQQP
Zundefined #exact	OLMNNYTO
Zundefined #unit	MNNNLXVP
Zundefined #w0	PMNNNTTQ
Zundefined #w0size	POOOOTPO
Zundefined #w1	PONOORTO
Zundefined #w1size	MNNONTVO
Zundefined #w2	KSONPURO
Zundefined #x1	ONOPMPWP
Zundefined #x2	MOOONOVR
Zundefined #x3	OOPPMPVP
Zundefined a	GONOP\`OO
Zundefined aexact	LLPOPZOO
Zundefined asize	JLPON\\RO
Zundefined aunit	MLMNM^SP
Zundefined chatter	PUROTMLM
Zundefined chatter()	L[VNLLNN
Zundefined chatter(-	P[QNPLMM
Zundefined chatter--	QMROVNNO
Zundefined detail	QSWOPLLM
Zundefined detail()	QQXMQMMN
Zundefined detail(-	J_UNQKLL
Zundefined detail--	NOSNZMMN
Zundefined energy	MMOONVVO
Zundefined figure	RROOQOOO
Zundefined food()	H_YNSKJK
Zundefined food(-	J_VMQKLL
Zundefined food-)	MTRM[LLL
Zundefined food--	NQPN]MMN
Zundefined food1	NUSNSMMN
Zundefined food2	PUTNSMLM
Zundefined food3	LXWNRMLM
Zundefined measure	MMOMRWQO
Zundefined measure(-	NZTNOMMN
Zundefined measure--	NLMN_NNN
Zundefined milk()	KXNOSNOO
Zundefined milk(-	MVNOSNOO
Zundefined milk-)	ONOOWOOO
Zundefined seller	XOPOPMNO
Zundefined seller(-	N]RNLMNN
Zundefined unknown1	TTNNRNNN
Zundefined unknown2	TRRNTMMM
Zundefined unknown3	NYTOQLLM
Zunder food()	PKTPQPPP
Zup chatter	ROSPLPPP
Zup detail	[MJPOPPP
Zup food2	TULPLPPP
Zup measure	MPPPTPPP
Zvery aunit	NPPPOVNP
Zvery food()	LXOPNPPP
Zwait unknown1	SPPPMPPP
Zwalk a	VPPPPJPP
Zwas #0.02	TPPPPMPP
Zwas a	KPPPPVOP
Zwas aunit	WPPPPIPP
Zwas chatter	WOOPMOPP
Zwas detail	SPOPOPPP
Zwas food()	TTKPNPPP
Zwas food2	VKPPPPPP
Zwas unknown1	VPPPLPPP
Zwas unknown3	TLPPPPPP
Zway #w0	ONPPPTPO
Zway a	JPPPPVPP
Zway food()	LTOPQPPP
Zway food2	NQTPMPPP
Zway measure	NMPPPUPP
Zwe a	WPPPPIPP
Zwe food()	QMSPOPPP
Zweighing measure	VPOPOPNO
Zweight detail	MPWPMPPP
Zwell a	^PPPPBPP
Zwere #w0	UPOPOONP
Zwere #w2	OLPPPVPP
Zwere food()	SNRPOPPP
Zwere measure	RPPPPNPP
Zwhich chatter	FPPP\\PPP
Zwhich detail	GTFObOPP
Zwhich detail(-	OPLPVPPP
Zwhich food()	KNFOcOOO
Zwhich food(-	OKLPZPPP
Zwhich food-)	ONOPUPPP
Zwhich food--	PMOPVOPP
Zwhich food1	NNNPWPPP
Zwhich food2	JUMOXOOO
Zwhich food3	JTNPUPOP
Zwhich measure	OOOPTPNP
Zwhich unknown1	LPPPTPPP
Zwhile a	LPPPPTPP
Zwhile detail	ROPPOPPP
Zwhile food()	LUPPPPPP
Zwhipped food2	RNMPSPPP
Zworth energy	OPPPPWPK
Zworth food2	WNOPMPPP
Zwrapped food()	LLWPRPPP
Zwrapped food(-	OJWPPPPP
[0 false #0,0005	WOOPMPOP
[0 false #0.002	UONPOPOP
[0 false #0.003	UOOPOPOP
[0 false #0.04	SPOPOPOP
[0 false #0/00	MOPOONVS
[0 false #0/000	WNNOOPOO
[0 false #0/002	VNPPNPPP
[0 false #01	OOPOPLVP
[0 false #01size	OPPPPMUP
[0 false #02size	PPOPNNVP
[0 false #03	TPNOQMPP
[0 false #04	UOOOLPRO
[0 false #exact	ONOONIXV
[0 false #unit	OMPOOQQT
[0 false #w0	LNOOPKTY
[0 false #w1	PNOOPLYO
[0 false #w2	PLPOMMYR
[0 false #w3	SOOOOLVO
[0 false #w5	RJOOOZNO
[0 false a	QOOOPLUP
[0 false asize	SPQPOKSP
[0 false aunit	PNOOOLVS
[0 false chatter	XNRPQNMM
[0 false chatter()	ZLQONONO
[0 false detail	QLVRQNMN
[0 false detail()	TQNOSONO
[0 false energy	NMOOMJT\\
[0 false figure	ZPOOLONO
[0 false food()	TXPOOMLM
[0 false food-)	PSRMVNMN
[0 false food1	WMPORONN
[0 false food2	SRNPTNMN
[0 false food3	WQNOSNMN
[0 false measure	SMQOOIUR
[0 false seller	WQMOQONO
[0 false unknown1	XNPNQONN
[0 false unknown2	ROUORNMN
[0 false unknown3	ZOQPNNMN
[0 true #01	XOPPOLOP
[0 true #02	WOPPPKOP
[0 true #03	\\OPPNJNP
[0 true #04	XNOOQNMO
[0 true #exact	]PPPOJKP
[0 true #unit	UOSPOJRO
[0 true #w0	VOOOOMJV
[0 true #w1	QPPPOONS
[0 true #w2	VOOOPLOQ
[0 true #w3	TOPOLPRP
[0 true aunit	YPPPOJOP
[0 true chatter	]NNNNNNN
[0 true detail	RLVOOPOP
[0 true detail()	KRXPMOOP
[0 true energy	HOPPOIV\\
[0 true figure	XMPPMPPP
[0 true food()	J\\ONRNNN
[0 true food-)	NOPOWOOO
[0 true food1	WLMOSOOO
[0 true food3	PPOOUOOO
[0 true measure	XOSOPJNN
[0 true seller	SQPONOOO
[0 true unknown1	TONOROOO
[0 true unknown2	ZOJOPOOO
[0 true unknown3	YQMOOOOO
[1 false #0,02	MJPPPZPP
[1 false #0.00	PPPPORPP
[1 false #0/00	OOOPMZMO
[1 false #01	NNOOPXMP
[1 false #02	NOOOQVOO
[1 false #02size	NMPPPVPP
[1 false #03	JPOONZPO
[1 false #03size	NMOPOUSP
[1 false #04	MOQORSPO
[1 false #exact	OMOOSYKO
[1 false #unit	MNOOM^NO
[1 false #w0	NQRONXMM
[1 false #w0size	NOPPOWNP
[1 false #w1	MOOOOZOO
[1 false #w1size	ONOPOVPP
[1 false #w2	OOPOPXNN
[1 false #w2size	PNPPNVOP
[1 false #w3	MPOOPXNO
[1 false #w4	LOPPPWPP
[1 false a	RNOOOUOO
[1 false aexact	NMPPOWPP
[1 false asize	MMOOO^MO
[1 false aunit	OMNNN^NN
[1 false chatter	XOPMQNNN
[1 false chatter(-	QSQPQNNN
[1 false chatter--	RNOOVOOO
[1 false detail	USOMSMMN
[1 false detail()	PTQNTMNN
[1 false detail(-	MWSORMMN
[1 false energy	TOPPQ^IG
[1 false food()	NUVNQMMM
[1 false food(-	MYROSMMM
[1 false food-)	NTQOTNNN
[1 false food--	NUPNTNNN
[1 false food1	SSRNONNO
[1 false food2	QOTNTMNN
[1 false food3	ORXNNNNN
[1 false measure	MPPNM[MN
[1 false measure()	LQOOOXOO
[1 false measure(-	NTRNSNNN
[1 false measure--	ONOOWOOO
[1 false milk()	LYNOPOOO
[1 false milk(-	NTQOQOOO
[1 false milk-)	ONOOWOOO
[1 false seller	MUPOQOOO
[1 false seller(-	LWTONNOO
[1 false unknown1	[OPNLNNO
[1 false unknown2	[NONPNNN
[1 false unknown3	LQUOSNNO
[1 true #0/00	TNOPPMPR
[1 true #00	WMPPONPP
[1 true #01	SPOPOKUO
[1 true #02	[NOPPHQO
[1 true #03	XMPPNLRO
[1 true #04	SOPOQLQO
[1 true #05	WKOOQLTN
[1 true #exact	VOOONHXO
[1 true #unit	SMNOPJ\\M
[1 true #w0	UNNOQLSP
[1 true #w1	[OOOOJOO
[1 true #w2	SQOOPMRO
[1 true #w3	SPPPRNOP
[1 true #w4	XLPPPMPP
[1 true a	WOPPPLPP
[1 true aunit	VOOOOISP
[1 true chatter	]LNNQMNN
[1 true chatter(-	NUSOONOO
[1 true detail	VORONNOO
[1 true detail()	XNMOPOOO
[1 true detail(-	NTSOPNOO
[1 true detail--	OUMOTNOO
[1 true energy	VOOPOLUL
[1 true figure	\\FPPPOPO
[1 true food()	SVRMPMNN
[1 true food(-	MZRNONNN
[1 true food-)	RNRNUNNN
[1 true food--	OLPOYOOO
[1 true food1	UKQOTNOO
[1 true food2	SNQNSNOO
[1 true food3	TQPOPNOO
[1 true measure	TNPORNPN
[1 true measure(-	LTSPOPPP
[1 true unknown1	WNPOPNOO
[1 true unknown2	ZNQNNMNN
[1 true unknown3	WOQNPNOO
[2 false #0/00	MOPPRTOP
[2 false #01	OPPPSRMP
[2 false #02	MQOONTRO
[2 false #03	KPPPPUQP
[2 false #exact	NOOPRZHO
[2 false #unit	RSOPOUJO
[2 false #w0	LONPN[RN
[2 false #w1	VOPPORKO
[2 false #w2	KSOPPRRP
[2 false a	OOOOPVNO
[2 false asize	NOPPPUOP
[2 false aunit	QOOOOSPO
[2 false chatter	XOPONOOO
[2 false chatter()	MTRPOOPP
[2 false chatter(-	NXOOQNOO
[2 false detail	WPPNONOO
[2 false detail()	RMUOPOOO
[2 false detail(-	PNXOOOOO
[2 false detail--	OMROUOOO
[2 false energy	OOSPRTKN
[2 false figure	KTPPQPPP
[2 false food()	MM\\NQNNN
[2 false food(-	PRXNMNNO
[2 false food-)	OOIP\\OOO
[2 false food--	OSOOSOOO
[2 false food1	TQOOQNOO
[2 false food2	OPVOPOOO
[2 false food3	MUSOPOOO
[2 false measure	QPMORUON
[2 false measure()	SLOOPVNO
[2 false measure(-	PRXOKNOO
[2 false measure--	PPOOUOPO
[2 false seller	MUPPQOPP
[2 false seller(-	PQRPOOPP
[2 false unknown3	QRRONOOO
[2 true #01size	POPPOUMP
[2 true #exact	NOOOMTVN
[2 true #unit	MPNONTUN
[2 true #w0	QNOPOQUO
[2 true #w1	NPOPOXMP
[2 true #w2	RMOOQXLO
[2 true #w2size	NOPPPUOP
[2 true #w3	KNPPQTSP
[2 true a	TOPPOOPP
[2 true aunit	QNOOOYLO
[2 true chatter	WNPOONOO
[2 true chatter(-	TUNOMOOO
[2 true detail	WPOONOOO
[2 true detail()	UNPPNPPP
[2 true detail(-	RUROMNOO
[2 true energy	OPOPPOWM
[2 true food()	SOUNPNNN
[2 true food(-	RSRNPNNO
[2 true food-)	QLROVNOO
[2 true food--	TLNOVOOO
[2 true food1	XLPOOOOO
[2 true food2	YMPONNOO
[2 true food3	VPMOPOOP
[2 true measure	TOOOSNOO
[2 true seller	UMPPOPPP
[2 true seller(-	LYOONOOO
[2 true unknown1	XLOPPNPP
[2 true unknown2	XLNORNOO
[2 true unknown3	UONOROOO
[3 false #01	OPPPRUKP
[3 false #02	LRPPNXKP
[3 false #exact	OPPPPYHP
[3 false #unit	OOOPPUOP
[3 false a	GPPPQXPP
[3 false aunit	LPPPOVPP
[3 false chatter	SSNPNOPP
[3 false detail(-	NVPOPOOO
[3 false food()	LPTPQOPP
[3 false food(-	MSUONOOO
[3 false food-)	SJHO^OOO
[3 false food--	OLNOZOOO
[3 false food1	GUWPOOPP
[3 false food2	OVNPOPPP
[3 false food3	LNSPTOOP
[3 false measure	NQOPTTJO
[3 false measure()	POOPSQNP
[3 false measure(-	NVNPNPPP
[3 false seller	JVSPOOPP
[3 false unknown3	MWMOROPP
[3 true #0.00	ONOOOWOO
[3 true #0.02	LNOON[OO
[3 true #02	KPOPO\\LO
[3 true #exact	LOOOMXUN
[3 true #unit	NOOPOWOO
[3 true #w0	NOOPOTRO
[3 true #w1	NPPPPUOP
[3 true #w2	MLPPPZNP
[3 true a	KOPPPVPP
[3 true chatter	YLOPMOPP
[3 true chatter(-	STNOONOO
[3 true detail	VMNPQPPP
[3 true detail(-	MYOOPOOO
[3 true detail--	OONOXOOO
[3 true energy	OPOONWTJ
[3 true food()	QUOOOOOO
[3 true food(-	PXPONNOO
[3 true food-)	PGLQ_OOO
[3 true food--	PJNO[OOO
[3 true food1	OQOPRPPP
[3 true measure()	OUPPQKOP
[3 true seller	UJRPPOPP
[3 true seller(-	NWOONOOO
[3 true unknown2	[JMPPOPP
[3 true unknown3	LVOOROOO
\\#01   egg	PMUPPPPP
\\#01  ^ mochi	PLTPPPPP
\\#01  and egg	QLSPPPPP
\\#02   bacon	TLPPPPPP
\\#02   biscuit	PTNPPPPP
\\#02   durian	WIPPPPPP
\\#02   egg	PLTPPPPP
\\#02  ^ orange	RJTPPPPP
\\#02  and sauce	PNRPPPPP
\\#exact   almond	RKSPPPPP
\\#exact   baklava	UKPPPPPP
\\#exact   cake	NUNPOPPP
\\#exact   chia	PKUPPPPP
\\#exact   chip	TISPPPPP
\\#exact   juice	NNTPPPPP
\\#exact   lentil	PMSPPPPP
\\#exact   milk	PMUPOPPP
\\#exact   powder	OUMPOPPP
\\#exact   pudding	WIPPPPPP
\\#exact   raisin	PIWPPPPP
\\#exact   sauce	PVKPPPPP
\\#exact   seed	OKVPPPPP
\\#exact   tomato	PTLPPPPP
\\#exact   yogurt	PLUPPPPP
\\#exact  ^ arugula	PLTPPPPP
\\#exact  ^ port	UKPPPPPP
\\#exact  ^ sugar	UMNPPPPP
\\#exact  and cake	PTLPPPPP
\\#exact  comma water	PWLPPNPP
\\#unit   2	PMTPPPPP
\\#unit   granola	TMPPPPPP
\\#unit   icecream	PLTPPPPP
\\#unit   milk	ONTPOPPP
\\#unit   sauce	PLTPPPPP
\\#unit  ^ chocolate	PSMPPPPP
\\#unit  ^ ranch	PKUPPPPP
\\#unit  ^ vinaigrette	PLTPPPPP
\\#unit  and coffee	PLTPPPPP
\\#unit  and milk	PMSPPPPP
\\#unit  and water	PLTPPPPP
\\#unit  comma mayonnaise	PLTPPPPP
\\#unit  comma tomato	PUKPPPPP
\\#w0   kimbap	TLPPPPPP
\\#w0   tea	NNVPNPPP
\\#w0  ^ lemonade	NNUOPPPP
\\#w0  ^ noodle	UOMOQPPP
\\#w0  ^ rice	QPLOTPPP
\\#w0  with rice	SLQPPPPP
\\#w1   vada	PLTPPPPP
\\^   1	MTPPPOPP
\\^   1/2	NRPPPPPP
\\^   after	KUPPPPPP
\\^   arrived	WIPPPPPP
\\^   at	KUPPPPPP
\\^   beer	UKPPPPPP
\\^   before	LTPPPPPP
\\^   bowl	IXPPPPPP
\\^   box	SMPPPPPP
\\^   break	TLPPPPPP
\\^   breakfast	TLPPPPPP
\\^   bulked	MSPPPPPP
\\^   cake	KUPPPPPP
\\^   char	SMPPPPPP
\\^   chicken	KUPPPPPP
\\^   consult	TLPPPPPP
\\^   day	UKPPPPPP
\\^   dinner	RNPPPPPP
\\^   filled	JVPPPPPP
\\^   fog	VJPPPPPP
\\^   for	E[PPPPPP
\\^   infused	MSPPPPPP
\\^   is	TLPPPPPP
\\^   latte	NVPPONPP
\\^   lunch	TLPPPPPP
\\^   milk	JVPPPPPP
\\^   nail	WIPPPPPP
\\^   needed	UKPPPPPP
\\^   night	UKPPPPPP
\\^   noodle	LUOPPPPP
\\^   pepper	MSPPPPPP
\\^   plan	UKPPPPPP
\\^   posture	UKPPPPPP
\\^   pox	UKPPPPPP
\\^   problem	UKPPPPPP
\\^   rice	MXOPOMPP
\\^   roll	KVPPPPPP
\\^   run	UKPPPPPP
\\^   salad	KVPPPPPP
\\^   sandwich	HYPPPPPP
\\^   scone	NRPPPPPP
\\^   set	KUPPPPPP
\\^   shake	LUPPPPPP
\\^   soup	LRPPPSPP
\\^   stuck	TLPPPPPP
\\^   sushi	XHPPPPPP
\\^   tea	OQPPPPPP
\\^   thai	NRPPPPPP
\\^   thigh	PQPPPPPP
\\^   to	KUPPPPPP
\\^   toast	KVPPPPPP
\\^   tuna	LTPPPPPP
\\^   tutorial	TLPPPPPP
\\^   vista	UKPPPPPP
\\^   which	KUPPPPPP
\\^   while	JVPPPPPP
\\^   wrap	JWPPPPPP
\\^   x	JVPPPPPP
\\^   \u540e	UKPPPPPP
\\^  and i	VJPPPPPP
\\^  and jerry	WIPPPPPP
\\^  colon my	TLPPPPPP
\\^  comma roasted	NRPPPPPP
\\^  with cake	UKPPPPPP
\\^  with face	UKPPPPPP
\\^  with milk	KVPPPPPP
\\^  with springwater	PJVPPPPP
\\^  with top	TLPPPPPP
\\a   at	TLPPPPPP
\\a   bar	MTOPPPPP
\\a   base	KNWPPPPP
\\a   bowl	QKTPPPPP
\\a   bun	MLXPOPPP
\\a   cheese	TMPPOPPP
\\a   egg	PTMPPPPP
\\a   espresso	PLTPPPPP
\\a   patty	PLTPPPPP
\\a   sauce	NNTPPPPP
\\a   shell	LOUPPPPP
\\a   tortilla	PLUPPPPP
\\a  ^ bun	PLVPNPPP
\\a  ^ egg	OORPPPPP
\\a  ^ roll	MMVPPPPP
\\alcohol()   wine	POTPLPPP
\\alcohol()  with soda	PPUPKPPP
\\alcohol() with  juice	PLVPNPPP
\\alcohol-)   seltzer	PMLPWPPP
\\alcohol-)  ^ water	PPLPTPPP
\\aunit   leaf	PTLPPPPP
\\aunit   milk	NSQPOPPP
\\aunit   syrup	OULPPPPP
\\aunit   toast	MVMPPPPP
\\aunit with ^ pepperoni	PMTPPPPP
\\bean()   bowl	PKPPVPPP
\\bean()   oatmeal	PTPPMPPP
\\bean()   rice	PIQPWPPP
\\bean()   tahini	PVNPLPPP
\\bean(-  ^ sambal	PVPPJPPP
\\bean-)   rice	PUMPNPPP
\\bread()   2	PIPPXPPP
\\bread()   rice	PQQPNPPP
\\bread()   tea	PTOPMPPP
\\bread() comma  bun	PMNPVPPP
\\bread() with and tomato	PMVPNPPP
\\bread(-  ^ butter	PVPPJPPP
\\bread-) with  butter	PSNPPPPP
\\bread-) with and butter	PTMPPPPP
\\bread--   butter	POTPLPPP
\\cafe()  ^ orange	PPLPTPPP
\\cafe-)   flavored	PLVPNPPP
\\cafe-)   milk	PKSPRPPP
\\cafe-) with  milk	PJXPOPPP
\\cereal()   banana	PRSPKPPP
\\cereal()   berry	OVOPLPPP
\\cereal()   white	PTOPMPPP
\\cereal() with  milk	PUKPQPPP
\\cereal(- with ^ water	POWPJPPP
\\cereal-)   milk	PRRPLPPP
\\cereal-) with  milk	PWKPOPPP
\\chatter   30	OVMPOPPP
\\chatter   broth	MOUPPPPP
\\chatter   bun	TKTPMPPP
\\chatter   curry	KUPPPPPP
\\chatter   gnocchi	LTPPPPPP
\\chatter   kimchi	LTPPPPPP
\\chatter   like	KUPPPPPP
\\chatter   oil	UOIPSPPP
\\chatter   pie	LSRPPPPP
\\chatter   pizza	VKRPMPPP
\\chatter   potato	QLQPSPPP
\\chatter   rice	NQNOSQOP
\\chatter   risotto	NVMPPPPP
\\chatter  ^ banana	ULOPPPPP
\\chatter  ^ butter	TKOOSPPP
\\chatter  ^ cheese	ONMSTPPP
\\chatter  ^ coffee	IWPPPPPP
\\chatter  ^ date	TNNPPPPP
\\chatter  ^ milk	ONVONPPP
\\chatter  ^ pastry	KPVPPPPP
\\chatter  ^ rice	MRQPPPPP
\\chatter  ^ vegetable	SOLPRPPP
\\chatter  ^ watermelon	NQMPTPPP
\\chatter  and broccoli	KWOPPPPP
\\chatter  comma 2	LTPPPPPP
\\chatter  stop i	LTPPPPPP
\\chatter  stop no	UMOOPPPP
\\chatter  with bean	KWPOPOPP
\\chatter  with break	NRPPPPPP
\\chatter  with it	JSPSPPPP
\\chatter  with one	RNPPPPPP
\\chatter  with rice	KSRPPPPP
\\chatter with  egg	PUKPPPPP
\\chatter with  paste	OOSPPPPP
\\chatter with ^ milk	PLTPPPPP
\\chatter with and i	MUNPPPPP
\\cheese()   baguette	PLOPUPPP
\\cheese()   balsamic	PTOPLPPP
\\cheese()   olive	PTOPMPPP
\\cheese()   salad	PJOPWPPP
\\cheese()   wrap	PLPPUPPP
\\cheese()  ^ salad	PKPPUPPP
\\cheese() and  wrap	PMPPSPPP
\\cheese() comma  salad	PVKPPPPP
\\cheese-)   cheese	PJSPSPPP
\\cured()   bagel	PLOPTPPP
\\cured()   sandwich	PLNPVPPP
\\cured()   tomato	PKQPUPPP
\\cured()  ^ gravy	PMPPSPPP
\\cured-)   sauce	PSPPMPPP
\\detail   5	PSOPNPPP
\\detail   at	TLPPPPPP
\\detail   bread	NNPPTPPP
\\detail   cherry	KUPPPPPP
\\detail   coffee	PNPPSPPP
\\detail   cream	OWPNMPPP
\\detail   dressing	PONPTPPP
\\detail   for	UKPPPPPP
\\detail   pepper	QNNPSPPP
\\detail   powder	PNNPSPPP
\\detail   ranch	PUPPKPPP
\\detail   rice	NMNPXPPP
\\detail   vegetable	PMOPTPPP
\\detail   yogurt	ONOPTPPP
\\detail  ^ bread	UOPPLPPP
\\detail  ^ pav	OUOPNPPP
\\detail comma  date	SMPPPPPP
\\detail stop ^ milk	PKPPUPPP
\\detail with ^ oil	PNMPUPPP
\\detail with ^ syrup	PNSPPPPP
\\detail with and margarine	PLOPUPPP
\\dish()   cake	SNRPMPPP
\\dish()   egg	PQTPKPPP
\\dish()   had	PMUPOPPP
\\dish()   half	PKTPQPPP
\\dish()   kimchi	PWKPOPPP
\\dish()   one	PKOPVPPP
\\dish()   onion	PQSPMPPP
\\dish()   parmesan	PVLPNPPP
\\dish()   pepper	POTPMPPP
\\dish()   potato	PRSPKPPP
\\dish()   rice	QVQPHPPP
\\dish()   roti	PUMPNPPP
\\dish()   sauce	PTSPJPPP
\\dish()   soup	PXKPMPPP
\\dish()   \u5269	VMOPNPPP
\\dish()  ^ salad	PVPPJPPP
\\dish() and  soup	PWPPJPPP
\\dish() comma  filled	PPUPKPPP
\\dish() comma  noodle	PORPPPPP
\\dish() comma  rice	PNTPOPPP
\\dish() comma and pork	POLPUPPP
\\dish() comma and potato	PONPSPPP
\\dish() comma with bean	PPMPSPPP
\\dish() with and extra	ONUPOPPP
\\dish() with comma cheese	PPKPUPPP
\\dish(-   bhaji	PUPPKPPP
\\dish(-   curry	PUPPLPPP
\\dish(-   papad	PKPPUPPP
\\dish(-   vegetable	PSSPJPPP
\\dish(-  ^ omelette	PVPPJPPP
\\dish(-  ^ rice	PQSPMPPP
\\dish(- and  sauce	PVPPJPPP
\\dish(- and ^ chip	PRPPNPPP
\\dish(- and ^ vegetable	PRSPKPPP
\\dish(- and with gravy	PUPPKPPP
\\dish-)   avocado	PTOPNPPP
\\dish-)   bagel	PLOPVPPP
\\dish-)   bowl	PNNPTPPP
\\dish-)   box	RNNPSPPP
\\dish-)   char	UNOPOPPP
\\dish-)   curd	OUMPOPPP
\\dish-)   egg	PMUPNPPP
\\dish-)   half	PKVPOPPP
\\dish-)   milk	PUMPNPPP
\\dish-)   pork	OJXPOPPP
\\dish-)   sauce	PLVPNPPP
\\dish-)   thoran	PVKPOPPP
\\dish-)   trimming	OPMPTPPP
\\dish-)  ^ beef	PPLPTPPP
\\dish-)  ^ chicken	PPTPLPPP
\\dish-)  ^ chip	PJPPVPPP
\\dish-)  ^ croissant	PLMPWPPP
\\dish-)  ^ ginger	PVMPMPPP
\\dish-) and  rice	PVOPLPPP
\\dish-) and  soup	PVPPJPPP
\\dish-) comma  mince	PMSPPPPP
\\dish-) comma  rice	PGYPPPPP
\\dish-) comma and pork	PPMPTPPP
\\dish-) stop  her	VNNPOPPP
\\dish-) with  bean	PNRPPPPP
\\dish-) with  butter	PKUPPPPP
\\dish-) with  chicken	PLUPOPPP
\\dish-) with  dip	PTMPOPPP
\\dish-) with  pork	PNSPPPPP
\\dish-) with  sugar	PULPPPPP
\\dish-) with  vegetable	PTLPPPPP
\\dish-) with and carrot	PKUPPPPP
\\dish-) with and tomato	PKUPPPPP
\\dish--  ^ dry	PPRPNPPP
\\dish-- with and tea	PUOPLPPP
\\drink()   lime	PMOPSPPP
\\drink()   soda	PPJPVPPP
\\drink-)  ^ sweet	NOUPMPPP
\\egg()   mei	PNPPSPPP
\\egg()   rice	PVMPNPPP
\\egg()   sauce	PUPPKPPP
\\egg()  ^ toast	PLPPUPPP
\\egg() and  bun	PKOPVPPP
\\egg() and ^ feta	PULPNPPP
\\egg-)   congee	PLOPUPPP
\\egg-)  ^ toast	PTPPLPPP
\\egg-) with  dressing	PPLPTPPP
\\fat()  ^ marmite	PTPPLPPP
\\fish()   mayonnaise	PUNPMPPP
\\fish()   roll	PJPPWPPP
\\fish()   tomato	PVMPMPPP
\\fish() with  sauce	ONPPTPPP
\\fish() with  stuffing	PLOPUPPP
\\fish-) comma ^ papadum	PKUPPPPP
\\food1   dip	PLPPTPPP
\\food1   onion	PPLPTPPP
\\food2   bun	PPLPTPPP
\\food2  ^ rice	PNTPNPPP
\\food2  ^ vegetable	OOUPNPPP
\\food2 with  cheese	PRNPPPPP
\\food2 with ^ cheese	PONPTPPP
\\food3   bar	PMNPUPPP
\\food3   bean	PUOPLPPP
\\food3   grape	MTNPQPPP
\\food3 and  focaccia	PMPPSPPP
\\food3 with  milk	PUKPPPPP
\\fruit()   egg	PMPPSPPP
\\fruit()   oat	PMNPUPPP
\\fruit()   oatmeal	PKOPVPPP
\\fruit()   refresher	PLOPVPPP
\\fruit()   salad	PHNPYPPP
\\fruit()   seed	PVMPMPPP
\\fruit()   smoothy	PKLPZPPP
\\fruit()   tea	PJOPWPPP
\\fruit()   yakult	PUNPMPPP
\\fruit()  ^ almond	PWPPIPPP
\\fruit()  ^ cream	PPKPUPPP
\\fruit()  ^ jam	PLLPXPPP
\\fruit()  ^ lime	PKPPUPPP
\\fruit()  ^ mango	POMPUPPP
\\fruit()  ^ salsa	PMOPTPPP
\\fruit()  ^ soda	PMMPVPPP
\\fruit()  ^ tea	OLPPUPPP
\\fruit() and  cake	PJPPVPPP
\\fruit() and  crumble	PLOPVPPP
\\fruit() and  jam	PIOPYPPP
\\fruit() and  juice	PHOPZPPP
\\fruit-)   water	PTOPMPPP
\\fruit-)  ^ durian	PMNPUPPP
\\fruit-)  ^ jam	PNNPTPPP
\\fruit-) and  cake	PJOPXPPP
\\fruit-) and  jam	PLPPUPPP
\\fruit-) and  juice	PJNPYPPP
\\grain()   cheese	POUPLPPP
\\grain()   chicken	POUPLPPP
\\grain()   cucumber	PSMPPPPP
\\grain()   dressing	PQLPTPPP
\\grain()   egg	PTQPKPPP
\\grain()   mushroom	PMUPNPPP
\\grain()   rice	POSPOPPP
\\grain()   sauce	PUKPPPPP
\\grain()   soup	PUOPLPPP
\\grain()  ^ milk	POMPTPPP
\\grain()  ^ salad	PMPPSPPP
\\grain()  comma vegetable	POLPUPPP
\\grain() and  salad	PVPPKPPP
\\grain() with ^ raisin	PLOPUPPP
\\grain-) and  soup	PVMPMPPP
\\grain-) with  sauce	PKMPXPPP
\\measure   chip	RQSPKPPP
\\measure  ^ bowl	NOOPNORV
\\measure with ^ cheese	PLUPOPPP
\\meat()   carrot	PPKPUPPP
\\meat()   passata	PTPPLPPP
\\meat()   pasta	PMMPUPPP
\\meat()   salad	PMOPUPPP
\\meat()   sandwich	OOOPSPPP
\\meat()   sauce	PSQPLPPP
\\meat()   soup	PJPPVPPP
\\meat()   spinach	PVOPKPPP
\\meat() and  roll	PNPPRPPP
\\meat() and  stew	PNLPVPPP
\\meat() and ^ rice	PJPPVPPP
\\meat() and with sauce	PLQPSPPP
\\meat(-   cheese	VOPPKPPP
\\meat-)   gravy	PTOPMPPP
\\meat-) and  salad	PVPPJPPP
\\meat-) with  rice	PULPOPPP
\\milk-) and  syrup	PVJPPPPP
\\nut()   coffee	PMOPTPPP
\\nut()   milk	PKNPWPPP
\\nut()   rice	PMOPTPPP
\\nut()   salad	PJPPVPPP
\\nut()   tea	PWPPJPPP
\\nut() comma  roasted	PLTPPPPP
\\nut-)   sandwich	PMPPSPPP
\\nut-)   toast	PJMPZPPP
\\potato()   bean	PTNPNPPP
\\potato()   chicken	PPTPLPPP
\\potato() comma  mashed	PNSPOPPP
\\potato-) with ^ gravy	PUPPLPPP
\\potato-) with with dressing	PPKPVPPP
\\sandwich()   beef	PPLPUPPP
\\sandwich() comma  fry	PNRPPPPP
\\sandwich() with  bean	PKUPPPPP
\\sandwich() with  bread	POLPUPPP
\\sandwich(-  and cheese	SOSPLPPP
\\sandwich(- with with onion	PPVPJPPP
\\sandwich-) and  chip	PTPPMPPP
\\sandwich-) colon  bean	TPLPPPPP
\\sandwich-) comma  cheese	PNKPWPPP
\\sandwich-) with  chip	PVJPPPPP
\\sandwich-) with  onion	PKUPPPPP
\\sandwich-) with  sauce	PLUPOPPP
\\sauce()   broccoli	PPMPSPPP
\\sauce()   coffee	PTPPLPPP
\\sauce()   milk	PMVPMPPP
\\sauce()   onion	PRJPTPPP
\\sauce()   salad	PVPPJPPP
\\sauce()   thin	PWPPJPPP
\\sauce()  ^ pea	PMPPTPPP
\\sauce() with  rice	PTLPPPPP
\\sauce(-  and onion	PSTPJPPP
\\sauce(- and ^ half	PNNPTPPP
\\sauce-)   fried	POLPUPPP
\\sauce-) and ^ onion	PMMPVPPP
\\shake()   butter	PRRPKPPP
\\snack()   bar	PNMPVPPP
\\snack()   coke	PTPPMPPP
\\snack()   flavored	PNYPJPPP
\\snack(-   cup	PPSPMPPP
\\snack(-  ^ salad	PPUPKPPP
\\snack-)   cream	PKNPWPPP
\\snack-) comma  coated	PNNPTPPP
\\soup()   no	SPPSJPPP
\\soup()   \uc548	UPNPMPPP
\\soup-)   bisque	PLNPVPPP
\\soup-)   level	NOVPNPPP
\\soup-)   potato	PKSPRPPP
\\soup-)  ^ ayam	PNLPVPPP
\\soup-) with  impit	PLTPPPPP
\\soup-) with ^ ajitama	PLTPPPPP
\\soup-) with ^ milk	PMTPOPPP
\\soup--  with egg	PPUPKPPP
\\spice()   rice	PNLPVPPP
\\spice()   tea	PKOPVPPP
\\spice()  ^ mayonnaise	PPKPVPPP
\\spice() comma  sauce	PTLPPPPP
\\sugar()  ^ yoajung	UOPPLPPP
\\sugar-)   tea	PKOPVPPP
\\sweet()   1	PLUPOPPP
\\sweet()   32%	PMOPTPPP
\\sweet()   after	ONNPVPPP
\\sweet()   bar	PNKPWPPP
\\sweet()   brew	POLPUPPP
\\sweet()   butter	POKPWPPP
\\sweet()   chocolate	PNVPLPPP
\\sweet()   cracker	PPTPLPPP
\\sweet()   strawberry	PTPPLPPP
\\sweet()   \u5473	POVPKPPP
\\sweet()  ^ milk	PVPPJPPP
\\sweet()  ^ watermelon	PMTPOPPP
\\sweet()  with bread	PPLPTPPP
\\sweet() and ^ salt	PPMPSPPP
\\sweet() comma with icing	PPKPUPPP
\\sweet() with  dip	PTNPOPPP
\\sweet() with  filling	OOTPNPPP
\\sweet() with  icing	PNLPVPPP
\\sweet() with  tea	OWKPOPPP
\\sweet() with and strawberry	PTLPPPPP
\\sweet(-  ^ tea	PWPPIPPP
\\sweet-)   banana	PVNPMPPP
\\sweet-)   bar	PNMPUPPP
\\sweet-)   chocolate	POLPUPPP
\\sweet-)   cooky	PMOPTPPP
\\sweet-)   cup	PMVPMPPP
\\sweet-)   milk	PUPPKPPP
\\sweet-)   sugar	PMUPOPPP
\\sweet-)   syrup	PRSPLPPP
\\sweet-)  ^ almond	PPUPLPPP
\\sweet-)  ^ banana	PKWPNPPP
\\sweet-)  ^ creamer	PLPPTPPP
\\sweet-)  and cream	PPTPMPPP
\\sweet-) comma ^ chocolate	POMPTPPP
\\sweet-) with  icecream	PUKPPPPP
\\unknown1   cheese	ONMVPPPP
\\unknown1   cream	NMNWPPPP
\\unknown1   for	UOPKQPPP
\\unknown1   sauce	OMOVPPPP
\\unknown1  ^ fry	MOPTPPPP
\\unknown1  and cream	PONSPPPP
\\unknown2   bread	ULRPNPPP
\\unknown2  ^ water	SPLOSPPP
\\unknown2 with  butter	PNRPPPPP
\\unknown3   flavored	POVPKPPP
\\unknown3   rice	ORKPTPPP
\\unknown3  ^ coffee	PMPPSPPP
\\unknown3  ^ milk	MUOOPPPP
\\unknown3  ^ rice	MUNSMPPP
\\vegetable()   1	PTPPLPPP
\\vegetable()   butter	PSOPNPPP
\\vegetable()   cucumber	PQRPMPPP
\\vegetable()   dressing	POXPIPPP
\\vegetable()   feta	PNUPMPPP
\\vegetable()   gnocchi	PLPPTPPP
\\vegetable()   gravy	PTMPPPPP
\\vegetable()   juice	PINPYPPP
\\vegetable()   latte	PLPPUPPP
\\vegetable()   pasta	PNMPUPPP
\\vegetable()   pretzel	PSPPMPPP
\\vegetable()   salad	PKLPYPPP
\\vegetable()   sandwich	PONPSPPP
\\vegetable()   soup	PJQPUPPP
\\vegetable()  ^ mayonnaise	POUPLPPP
\\vegetable()  ^ pasta	PKOPVPPP
\\vegetable()  ^ rice	PPSPMPPP
\\vegetable()  ^ salad	PKNPWPPP
\\vegetable()  ^ slaw	POMPUPPP
\\vegetable()  ^ tagliatelle	PKPPUPPP
\\vegetable()  ^ tahini	PTOPMPPP
\\vegetable()  ^ tomato	PURPJPPP
\\vegetable()  and rice	PPTPLPPP
\\vegetable() and  curry	PKOPVPPP
\\vegetable() and  risotto	PLOPVPPP
\\vegetable() and  sandwich	PMPPSPPP
\\vegetable() and  soup	PFOP\\PPP
\\vegetable() colon and green	POLPUPPP
\\vegetable() comma  sauce	PJOPWPPP
\\vegetable() comma and onion	PNJPXPPP
\\vegetable() stop  sauce	PJPPWPPP
\\vegetable() with  dressing	PNMPVPPP
\\vegetable() with  mayonnaise	POUPMPPP
\\vegetable() with  sauce	PVLPNPPP
\\vegetable() with comma tomato	PPJPVPPP
\\vegetable-)   bowl	PLPPTPPP
\\vegetable-)   gravy	PTOPNPPP
\\vegetable-)   potato	PUNPMPPP
\\vegetable-)   rice	PZLPJPPP
\\vegetable-)   salad	PUPPLPPP
\\vegetable-)   sauce	PQNPQPPP
\\vegetable-)   tofu	PTOPMPPP
\\vegetable-) and  curry	PLOPVPPP
\\vegetable-) and  risotto	PKOPVPPP
\\vegetable-) and  salad	PEOP\\PPP
\\vegetable-) and  soup	PDNP_PPP
\\vegetable-) with  sauce	PULPOPPP
\\yogurt()   creamer	PMOPTPPP
\\yogurt()   granola	PRQPMPPP
\\yogurt()   yogurt	PJNPXPPP
\\yogurt-)  ^ strawberry	PJVPPPPP
]#01   egg	PMUPPPPP
]#01  ^ mochi	PLTPPPPP
]#01  and egg	QLSPPPPP
]#02   bacon	TLPPPPPP
]#02   biscuit	PTNPPPPP
]#02   durian	WIPPPPPP
]#02   egg	PLTPPPPP
]#02  ^ orange	RJTPPPPP
]#02  and sauce	PNRPPPPP
]#exact   almond	RKSPPPPP
]#exact   baklava	UKPPPPPP
]#exact   cake	NUNPOPPP
]#exact   chia	PKUPPPPP
]#exact   chip	TISPPPPP
]#exact   juice	NNTPPPPP
]#exact   lentil	PMSPPPPP
]#exact   milk	PMUPOPPP
]#exact   powder	OUMPOPPP
]#exact   pudding	WIPPPPPP
]#exact   raisin	PIWPPPPP
]#exact   sauce	PVKPPPPP
]#exact   seed	OKVPPPPP
]#exact   tomato	PTLPPPPP
]#exact   yogurt	PLUPPPPP
]#exact  ^ arugula	PLTPPPPP
]#exact  ^ port	UKPPPPPP
]#exact  ^ sugar	UMNPPPPP
]#exact  and cake	PTLPPPPP
]#exact  comma water	PWLPPNPP
]#unit   2	PMTPPPPP
]#unit   granola	TMPPPPPP
]#unit   icecream	PLTPPPPP
]#unit   milk	ONTPOPPP
]#unit   sauce	PLTPPPPP
]#unit  ^ chocolate	PSMPPPPP
]#unit  ^ ranch	PKUPPPPP
]#unit  ^ vinaigrette	PLTPPPPP
]#unit  and coffee	PLTPPPPP
]#unit  and milk	PMSPPPPP
]#unit  and water	PLTPPPPP
]#unit  comma mayonnaise	PLTPPPPP
]#unit  comma tomato	PUKPPPPP
]#w0   kimbap	TLPPPPPP
]#w0   tea	NNVPNPPP
]#w0  ^ lemonade	NNUOPPPP
]#w0  ^ noodle	UOMOQPPP
]#w0  ^ rice	QPLOTPPP
]#w0  with rice	SLQPPPPP
]#w1   vada	PLTPPPPP
]^   1	MTPPPOPP
]^   1/2	NRPPPPPP
]^   after	KUPPPPPP
]^   arrived	WIPPPPPP
]^   at	KUPPPPPP
]^   beer	UKPPPPPP
]^   before	LTPPPPPP
]^   bowl	IXPPPPPP
]^   box	SMPPPPPP
]^   break	TLPPPPPP
]^   breakfast	TLPPPPPP
]^   bulked	MSPPPPPP
]^   cake	KUPPPPPP
]^   char	SMPPPPPP
]^   chicken	KUPPPPPP
]^   consult	TLPPPPPP
]^   day	UKPPPPPP
]^   dinner	RNPPPPPP
]^   filled	JVPPPPPP
]^   fog	VJPPPPPP
]^   for	E[PPPPPP
]^   infused	MSPPPPPP
]^   is	TLPPPPPP
]^   latte	NVPPONPP
]^   lunch	TLPPPPPP
]^   milk	JVPPPPPP
]^   nail	WIPPPPPP
]^   needed	UKPPPPPP
]^   night	UKPPPPPP
]^   noodle	LUOPPPPP
]^   pepper	MSPPPPPP
]^   plan	UKPPPPPP
]^   posture	UKPPPPPP
]^   pox	UKPPPPPP
]^   problem	UKPPPPPP
]^   rice	MXOPOMPP
]^   roll	KVPPPPPP
]^   run	UKPPPPPP
]^   salad	KVPPPPPP
]^   sandwich	HYPPPPPP
]^   scone	NRPPPPPP
]^   set	KUPPPPPP
]^   shake	LUPPPPPP
]^   soup	LRPPPSPP
]^   stuck	TLPPPPPP
]^   sushi	XHPPPPPP
]^   tea	OQPPPPPP
]^   thai	NRPPPPPP
]^   thigh	PQPPPPPP
]^   to	KUPPPPPP
]^   toast	KVPPPPPP
]^   tuna	LTPPPPPP
]^   tutorial	TLPPPPPP
]^   vista	UKPPPPPP
]^   which	KUPPPPPP
]^   while	JVPPPPPP
]^   wrap	JWPPPPPP
]^   x	JVPPPPPP
]^   \u540e	UKPPPPPP
]^  and i	VJPPPPPP
]^  and jerry	WIPPPPPP
]^  colon my	TLPPPPPP
]^  comma roasted	NRPPPPPP
]^  with cake	UKPPPPPP
]^  with face	UKPPPPPP
]^  with milk	KVPPPPPP
]^  with springwater	PJVPPPPP
]^  with top	TLPPPPPP
]a   at	TLPPPPPP
]a   bar	MTOPPPPP
]a   base	KNWPPPPP
]a   bowl	QKTPPPPP
]a   bun	MLXPOPPP
]a   cheese	TMPPOPPP
]a   egg	PTMPPPPP
]a   espresso	PLTPPPPP
]a   patty	PLTPPPPP
]a   sauce	NNTPPPPP
]a   shell	LOUPPPPP
]a   tortilla	PLUPPPPP
]a  ^ bun	PLVPNPPP
]a  ^ egg	OORPPPPP
]a  ^ roll	MMVPPPPP
]aunit   leaf	PTLPPPPP
]aunit   milk	NSQPOPPP
]aunit   syrup	OULPPPPP
]aunit   toast	MVMPPPPP
]aunit with ^ pepperoni	PMTPPPPP
]chatter   30	OVMPOPPP
]chatter   broth	MOUPPPPP
]chatter   bun	TKTPMPPP
]chatter   curry	KUPPPPPP
]chatter   gnocchi	LTPPPPPP
]chatter   kimchi	LTPPPPPP
]chatter   like	KUPPPPPP
]chatter   oil	UOIPSPPP
]chatter   pie	LSRPPPPP
]chatter   pizza	VKRPMPPP
]chatter   potato	QLQPSPPP
]chatter   rice	NQNOSQOP
]chatter   risotto	NVMPPPPP
]chatter  ^ banana	ULOPPPPP
]chatter  ^ butter	TKOOSPPP
]chatter  ^ cheese	ONMSTPPP
]chatter  ^ coffee	IWPPPPPP
]chatter  ^ date	TNNPPPPP
]chatter  ^ milk	ONVONPPP
]chatter  ^ pastry	KPVPPPPP
]chatter  ^ rice	MRQPPPPP
]chatter  ^ vegetable	SOLPRPPP
]chatter  ^ watermelon	NQMPTPPP
]chatter  and broccoli	KWOPPPPP
]chatter  comma 2	LTPPPPPP
]chatter  stop i	LTPPPPPP
]chatter  stop no	UMOOPPPP
]chatter  with bean	KWPOPOPP
]chatter  with break	NRPPPPPP
]chatter  with it	JSPSPPPP
]chatter  with one	RNPPPPPP
]chatter  with rice	KSRPPPPP
]chatter with  egg	PUKPPPPP
]chatter with  paste	OOSPPPPP
]chatter with ^ milk	PLTPPPPP
]chatter with and i	MUNPPPPP
]chatter()   cake	PNOPSPPP
]detail   5	PSOPNPPP
]detail   at	TLPPPPPP
]detail   bread	NNPPTPPP
]detail   cherry	KUPPPPPP
]detail   coffee	PNPPSPPP
]detail   cream	OWPNMPPP
]detail   dressing	PONPTPPP
]detail   for	UKPPPPPP
]detail   pepper	QNNPSPPP
]detail   powder	PNNPSPPP
]detail   ranch	PUPPKPPP
]detail   rice	NMNPXPPP
]detail   vegetable	PMOPTPPP
]detail   yogurt	ONOPTPPP
]detail  ^ bread	UOPPLPPP
]detail  ^ pav	OUOPNPPP
]detail comma  date	SMPPPPPP
]detail stop ^ milk	PKPPUPPP
]detail with ^ oil	PNMPUPPP
]detail with ^ syrup	PNSPPPPP
]detail with and margarine	PLOPUPPP
]detail()   butter	PMLPWPPP
]detail() and ^ salt	PPMPSPPP
]detail() stop  sauce	PJPPWPPP
]detail(-   milk	PONPSPPP
]food()   100	PKPPUPPP
]food()   130	POLPUPPP
]food()   2	PKOPUPPP
]food()   32%	PMMPVPPP
]food()   after	ONNPVPPP
]food()   almond	PWNPLPPP
]food()   avocado	PXNPJPPP
]food()   bagel	PNOPSPPP
]food()   baguette	OKPPVPPP
]food()   ball	PJOPWPPP
]food()   balsamic	PPSPMPPP
]food()   banana	PXOPIPPP
]food()   bar	PKJP[PPP
]food()   basil	PJTPRPPP
]food()   bean	PVOPKPPP
]food()   beef	PKPPUPPP
]food()   beer	NVOPNPPP
]food()   bowl	PKMPXPPP
]food()   box	PKOPVPPP
]food()   bread	PMRPQPPP
]food()   brew	PMKPXPPP
]food()   bun	PLPPUPPP
]food()   burger	PLOPVPPP
]food()   burrito	PIOPXPPP
]food()   butter	PTQPLPPP
]food()   cake	SKQPRPPP
]food()   cap	PUPPLPPP
]food()   caper	PUOPLPPP
]food()   casserole	PLOPUPPP
]food()   chai	PUPPKPPP
]food()   cham	PPMPTPPP
]food()   cheese	PRWPHPPP
]food()   chicken	PMTPOPPP
]food()   chip	PLTPPPPP
]food()   chocolate	PSVPGPPP
]food()   chutney	PRUPJPPP
]food()   coated	PKOPVPPP
]food()   coke	PSQPLPPP
]food()   cooky	PLNPVPPP
]food()   corn	PSUPHPPP
]food()   cracker	PUNPNPPP
]food()   cranberry	PRSPKPPP
]food()   cream	PPYOIPPP
]food()   creamer	PMOPTPPP
]food()   croissant	PLOPUPPP
]food()   cucumber	P\\NPGPPP
]food()   cup	PKPPUPPP
]food()   dal	PUPPKPPP
]food()   ear	PWOPJPPP
]food()   edition	POVPKPPP
]food()   egg	PTOPMPPP
]food()   fajita	PLNPWPPP
]food()   feta	OKVPQPPP
]food()   fig	RSOPLPPP
]food()   flavored	PN\\PFPPP
]food()   ginger	PPUPKPPP
]food()   gnocchi	PLPPTPPP
]food()   gochujang	PMUPNPPP
]food()   granola	PVQPIPPP
]food()   gravy	PUQPKPPP
]food()   grissini	PXMPKPPP
]food()   had	OMTPOPPP
]food()   honey	PVRPIPPP
]food()   ice	PMLPWPPP
]food()   jjigae	PUPPKPPP
]food()   jjim	PWNPKPPP
]food()   juice	PUJPQPPP
]food()   kimchi	PXLPMPPP
]food()   kiwi	PVOPKPPP
]food()   kuzhambu	PWOPJPPP
]food()   latte	PHQPWPPP
]food()   leaf	PLOPVPPP
]food()   lemon	PSSPJPPP
]food()   lettuce	PSTPIPPP
]food()   macrobar	PNMPUPPP
]food()   masala	PMWPLPPP
]food()   mayonnaise	PMWPLPPP
]food()   mei	PMOPTPPP
]food()   mein	PLPPUPPP
]food()   milkshake	POLPVPPP
]food()   mushroom	PMWPLPPP
]food()   namul	PVMPMPPP
]food()   no	SPPSJPPP
]food()   noodle	PLTPQPPP
]food()   oat	PKSPRPPP
]food()   oil	NWQPJPPP
]food()   olive	PWOPJPPP
]food()   one	PPIPWPPP
]food()   onion	PTQPLPPP
]food()   pack	PNLPVPPP
]food()   panini	PJMPYPPP
]food()   parfait	PIPPWPPP
]food()   passata	PTPPLPPP
]food()   passionfruit	PPUPKPPP
]food()   pasta	PILP\\PPP
]food()   pea	OYOPIPPP
]food()   peach	PUMPNPPP
]food()   pear	PSNPOPPP
]food()   pepita	PRLPQPPP
]food()   pepper	PSTPJPPP
]food()   pickle	PTRPKPPP
]food()   pineapple	PQTPLPPP
]food()   pistachio	PVMPNPPP
]food()   plum	PWOPKPPP
]food()   pretzel	PSPPMPPP
]food()   protein	PLPPUPPP
]food()   radish	PWNPKPPP
]food()   raisin	PMVPMPPP
]food()   refresher	PLOPVPPP
]food()   rice	PTOPNPPP
]food()   roll	OMOPUPPP
]food()   sabzi	PUOPLPPP
]food()   salad	PFLP_PPP
]food()   salsa	PQQPMPPP
]food()   salt	PQSPLPPP
]food()   sandwich	OILP]PPP
]food()   sauce	OYMPMPPP
]food()   seed	PZLPJPPP
]food()   shake	PLPPTPPP
]food()   small	PUPPKPPP
]food()   smoothy	PHLP\\PPP
]food()   soda	PNLPWPPP
]food()   soup	PQKPTPPP
]food()   spaghetti	PNMPUPPP
]food()   spinach	PYMPKPPP
]food()   stirfry	PKOPVPPP
]food()   sugar	PNWPLPPP
]food()   syrup	PXMPKPPP
]food()   tablet	PNLPVPPP
]food()   taco	PLMPWPPP
]food()   tagliatelle	PJPPVPPP
]food()   tahini	SVKPLPPP
]food()   tea	PUOPMPPP
]food()   thin	PUPPKPPP
]food()   toffee	PNVPLPPP
]food()   tofu	PUOPLPPP
]food()   tomato	PZMPIPPP
]food()   trifle	PXLPLPPP
]food()   turnip	PVOPKPPP
]food()   udon	PLQPTPPP
]food()   vibe	PMWPMPPP
]food()   white	PVMPMPPP
]food()   wine	PTQPKPPP
]food()   wrap	PFNP]PPP
]food()   x	PMPPSPPP
]food()   yakult	PUNPMPPP
]food()   yogurt	POJPWPPP
]food()   zucchini	PSPPNPPP
]food()   \u307b\u3046\u308c\u3093\u8349\u306e\u304a\u3072\u305f\u3057	PUOPLPPP
]food()   \u5269	VMOPNPPP
]food()   \u5473	PNUPMPPP
]food()   \u5947\u4e9a\u7c7d	POTPMPPP
]food()   \uc548	UPNPMPPP
]food()  ^ almond	PUOPLPPP
]food()  ^ apple	PYOPIPPP
]food()  ^ arugula	PWMPLPPP
]food()  ^ avocado	PUOPLPPP
]food()  ^ baguette	PKSPRPPP
]food()  ^ bread	PLMPWPPP
]food()  ^ bun	POJPWPPP
]food()  ^ cheese	PUVPEPPP
]food()  ^ chicken	PMVPMPPP
]food()  ^ chip	PMMPWPPP
]food()  ^ cracker	PLPPTPPP
]food()  ^ crisp	ONOPUPPP
]food()  ^ cucumber	PUOPLPPP
]food()  ^ egg	PURPJPPP
]food()  ^ green	PTRPJPPP
]food()  ^ honey	PUQPIPPP
]food()  ^ kombucha	PLPPTPPP
]food()  ^ marinara	PKPPUPPP
]food()  ^ noodle	PNVPLPPP
]food()  ^ oil	PPKPVPPP
]food()  ^ oj	PUPPLPPP
]food()  ^ onion	PUOPLPPP
]food()  ^ parmesan	PTPPLPPP
]food()  ^ pasta	PIOPXPPP
]food()  ^ pita	PKRPTPPP
]food()  ^ ragu	PNNPTPPP
]food()  ^ raspberry	PJWPNPPP
]food()  ^ rice	PNTPNPPP
]food()  ^ roll	OMMPVPPP
]food()  ^ salad	PMOPTPPP
]food()  ^ salsa	PJRPTPPP
]food()  ^ sauce	PMMPWPPP
]food()  ^ slaw	PNKPWPPP
]food()  ^ soup	OLNPXPPP
]food()  ^ spaghetti	PJPPVPPP
]food()  ^ syrup	PNLPVPPP
]food()  ^ tagliatelle	PKPPUPPP
]food()  ^ toast	PKPPTPPP
]food()  ^ udon	PJQPUPPP
]food()  ^ watermelon	PQUPKPPP
]food()  ^ yoajung	UOPPLPPP
]food()  ^ yogurt	PVPPJPPP
]food()  ^ \u5634\u8fb9\u8089	PUNPMPPP
]food()  ^ \u62cc\u996d	PUPPKPPP
]food()  ^ \u8089\u677e	PTPPLPPP
]food()  and arugula	PPTPLPPP
]food()  and carrot	PNUPMPPP
]food()  and feta	PTQPKPPP
]food()  and juice	PPSPMPPP
]food()  and peanut	PSQPLPPP
]food()  and roll	PKOPVPPP
]food()  and stock	PPTPLPPP
]food()  comma 120	PKPPVPPP
]food()  comma vegetable	PNHPZPPP
]food()  stop toast	PPUPKPPP
]food()  with bread	PPLPTPPP
]food()  with egg	PLNPVPPP
]food()  with soda	PPUPKPPP
]food() and  bagel	PIPPWPPP
]food() and  baguette	PJPPWPPP
]food() and  bun	PIOPYPPP
]food() and  cake	PJPPVPPP
]food() and  chip	PTPPMPPP
]food() and  crumble	PLOPVPPP
]food() and  curry	PLOPUPPP
]food() and  drink	PKPPUPPP
]food() and  egg	PUPPLPPP
]food() and  flatbread	PMPPTPPP
]food() and  for	PRPPNPPP
]food() and  jam	PMOPTPPP
]food() and  pita	PJPPVPPP
]food() and  pocket	PLPPUPPP
]food() and  potato	PSPPNPPP
]food() and  risotto	PLOPVPPP
]food() and  roll	PHOPYPPP
]food() and  sandwich	PINP[PPP
]food() and  sauce	PSRPLPPP
]food() and  soup	PRLPRPPP
]food() and  toast	PVOPJPPP
]food() and  wrap	PJOPWPPP
]food() and ^ cabbage	PPLPTPPP
]food() and ^ carrot	QSRPKPPP
]food() and ^ cinnamon	PTMPOPPP
]food() and ^ dahi	OVLPPPPP
]food() and ^ feta	PUMPNPPP
]food() and ^ mushroom	PVKPOPPP
]food() and ^ onion	PMNTRPPP
]food() and ^ rice	PHPSUPPP
]food() and ^ salad	PSTPIPPP
]food() and ^ water	POUPMPPP
]food() and and potato	PKPPUPPP
]food() and comma 120	PMPPSPPP
]food() and with gravy	PMPPSPPP
]food() and with rice	PNLPVPPP
]food() and with rye	PLPPTPPP
]food() and with sauce	PKQPTPPP
]food() colon and green	POLPUPPP
]food() comma  1	OXMOMPPP
]food() comma  2	PUKPPPPP
]food() comma  200	PSNPPPPP
]food() comma  30	PUKPPPPP
]food() comma  50	PULPPPPP
]food() comma  bread	PSNPPPPP
]food() comma  bun	POLPUPPP
]food() comma  egg	PMTPPPPP
]food() comma  filled	PNWPKPPP
]food() comma  finger	PLTPPPPP
]food() comma  fry	PMUPPPPP
]food() comma  iced	PVJPPPPP
]food() comma  mashed	PNSPOPPP
]food() comma  one	ONSPOPPP
]food() comma  roasted	PKWPNPPP
]food() comma  salad	PULPPPPP
]food() comma  sauce	PPLPTPPP
]food() comma  smoothy	PMUPNPPP
]food() comma  still	VNMPOPPP
]food() comma ^ cheese	PIOPXPPP
]food() comma and baguette	PMNPVPPP
]food() comma and onion	PNNPTPPP
]food() comma and pork	POLPUPPP
]food() comma and potato	POMPUPPP
]food() comma and sandwich	PNNPTPPP
]food() comma and sugar	PMSPQPPP
]food() comma and vegetable	ONLPWPPP
]food() comma comma cheese	PJQPVPPP
]food() comma comma cucumber	PULPOPPP
]food() comma comma homemade	OOLPWPPP
]food() comma comma lime	ULOPPPPP
]food() comma comma sauce	PLPPUPPP
]food() comma comma vegetable	PKOPVPPP
]food() comma with bean	PPMPSPPP
]food() comma with icing	PPKPUPPP
]food() comma with side	PXHPPPPP
]food() line ^ rice	PUKPPPPP
]food() with  added	OTNPNPPP
]food() with  beef	PMTPPPPP
]food() with  bread	PNOPTPPP
]food() with  butter	NXJPQPPP
]food() with  cake	PJWPOPPP
]food() with  dip	PXJPOPPP
]food() with  dressing	PNMPVPPP
]food() with  filling	NMWPOPPP
]food() with  fry	PULPPPPP
]food() with  icing	PNLPVPPP
]food() with  lane	XNKPOPPP
]food() with  mayonnaise	PNVPLPPP
]food() with  oil	OXLPNPPP
]food() with  onion	PNTPOPPP
]food() with  salad	PTMPPPPP
]food() with  sauce	OPMOVPPP
]food() with  stuffing	PLOPUPPP
]food() with  syrup	PTNPOPPP
]food() with  tomato	PJWPPPPP
]food() with  water	PLTPOPPP
]food() with ^ broth	ONUPNPPP
]food() with ^ cab	VMMPOPPP
]food() with ^ ham	PSLPQPPP
]food() with ^ mustard	OWJPOPPP
]food() with ^ olive	SJSPPPPP
]food() with ^ raisin	PKOPVPPP
]food() with ^ rice	NNQPSPPP
]food() with ^ rye	NMNPXPPP
]food() with and almond	OVKPOPPP
]food() with and apple	PLTPPPPP
]food() with and bacon	PKVPOPPP
]food() with and bread	PUKPOPPP
]food() with and broccoli	PULPPPPP
]food() with and chip	PUKPPPPP
]food() with and extra	NUPPNPPP
]food() with and her	TNNPOPPP
]food() with and mozzarella	PSMPPPPP
]food() with and parmesan	PWIPPPPP
]food() with and pea	PKVPPPPP
]food() with and strawberry	PUKPPPPP
]food() with and vegetable	PNJPWPPP
]food() with comma 120	PMLPWPPP
]food() with comma carrot	PNSPOPPP
]food() with comma cheese	PPJPWPPP
]food() with comma salami	POQPPPPP
]food() with comma tomato	PPLPTPPP
]food(-   bhaji	PUPPKPPP
]food(-   broccoli	PVOPJPPP
]food(-   cheese	TQQPJPPP
]food(-   cup	PPSPMPPP
]food(-   noodle	POKPVPPP
]food(-   papad	PKPPUPPP
]food(-   poriyal	PUPPKPPP
]food(-   rice	PKVPPPOP
]food(-   soup	PMOPTPPP
]food(-  ^ butter	PVOPKPPP
]food(-  ^ omelette	PUPPKPPP
]food(-  ^ rice	PPSPMPPP
]food(-  ^ salad	PSSPKPPP
]food(-  ^ sambal	PVPPJPPP
]food(-  ^ tea	PVPPJPPP
]food(- and  sauce	PVPPJPPP
]food(- and ^ chip	PRPPNPPP
]food(- and ^ half	PNNPTPPP
]food(- and ^ vegetable	PRSPKPPP
]food(- and with gravy	PUPPKPPP
]food(- with  cream	PXMPLPPP
]food(- with ^ toast	OMNPVPPP
]food(- with with onion	PPVPJPPP
]food-)   2	PTMPPPPP
]food-)   40	PJSPSPPP
]food-)   americano	PWLPMPPP
]food-)   arugula	PWMPLPPP
]food-)   avocado	PVNPLPPP
]food-)   bagel	PGOP[PPP
]food-)   balsamic	OLUPOPPP
]food-)   banana	PWPPJPPP
]food-)   bean	PXLPLPPP
]food-)   bisque	PLNPVPPP
]food-)   blueberry	PVNPLPPP
]food-)   bowl	PINPYPPP
]food-)   box	RMNPSPPP
]food-)   brew	PUOPLPPP
]food-)   broth	PNTPNPPP
]food-)   bun	PMMPVPPP
]food-)   burger	PMMPVPPP
]food-)   cabbage	PUPPKPPP
]food-)   char	UNOPOPPP
]food-)   cheese	PPSPNPPP
]food-)   chip	PKPPUPPP
]food-)   co	PUPPKPPP
]food-)   coffee	PWOPJPPP
]food-)   coke	PVPPKPPP
]food-)   congee	PLOPUPPP
]food-)   cooky	PMOPTPPP
]food-)   cream	PMQPRPPP
]food-)   creamer	PNNPUPPP
]food-)   crunch	PRSPKPPP
]food-)   cup	OLTPQPPP
]food-)   curd	OXLPMPPP
]food-)   dal	PUNPMPPP
]food-)   dressing	PSSPJPPP
]food-)   er	PULPOPPP
]food-)   flavored	PI[PMPPP
]food-)   fried	PMLPXPPP
]food-)   grape	PWNPLPPP
]food-)   gravy	PTSPJPPP
]food-)   green	PVPPJPPP
]food-)   half	PLTPPPPP
]food-)   honey	PXLPMPPP
]food-)   jelly	PLNPVPPP
]food-)   juice	PWNPLPPP
]food-)   kimchi	PXLPLPPP
]food-)   kombucha	PMNPUPPP
]food-)   lettuce	PNUPMPPP
]food-)   level	UOQPLPPP
]food-)   mango	PJWPPPPP
]food-)   meal	STPPJPPP
]food-)   mushroom	PMSPOPPP
]food-)   o	PNTPOPPP
]food-)   pepper	PJXPNPPP
]food-)   pork	OJXPOPPP
]food-)   potato	RRRPKPPP
]food-)   raita	PULPOPPP
]food-)   rice	PYKPLPPP
]food-)   salad	PWKPOPPP
]food-)   salt	PNWPKPPP
]food-)   sandwich	PHNPYPPP
]food-)   sauce	PVSPHPPP
]food-)   seltzer	PPKPTPPP
]food-)   soup	PVLPNPPP
]food-)   spinach	PXOPJPPP
]food-)   sugar	PLSPRPPP
]food-)   thoran	PVKPOPPP
]food-)   toast	PMMPVPPP
]food-)   tofu	PWOPJPPP
]food-)   trimming	OPMPTPPP
]food-)   vegetable	PVNPLPPP
]food-)   water	PXNPJPPP
]food-)   wing	PLSPRPPP
]food-)   \u8089\u677e	PTNPNPPP
]food-)  ^ apple	PVNPLPPP
]food-)  ^ ayam	PNJPXPPP
]food-)  ^ bacon	PQUPKPPP
]food-)  ^ bhaji	PLPPUPPP
]food-)  ^ cheese	PKVPOPPP
]food-)  ^ chip	PJOPWPPP
]food-)  ^ creamer	PLPPTPPP
]food-)  ^ dip	PLOPVPPP
]food-)  ^ durian	PMNPUPPP
]food-)  ^ honey	PPUPKPPP
]food-)  ^ mango	PKWPNPPP
]food-)  ^ raisin	PPSPMPPP
]food-)  ^ rice	PTSPJPPP
]food-)  ^ sabzi	PJPPVPPP
]food-)  ^ salsa	PRSPKPPP
]food-)  ^ soup	OLNPWPPP
]food-)  ^ spinach	PWNPKPPP
]food-)  ^ strawberry	PPUPKPPP
]food-)  ^ sweet	NOUPMPPP
]food-)  ^ tomato	PVOPKPPP
]food-)  ^ yogurt	PLOPVPPP
]food-)  and cream	PPTPMPPP
]food-)  and sugar	PVOPKPPP
]food-)  comma carrot	PPUPKPPP
]food-)  with rice	PMWPLPPP
]food-) and  bagel	POOPRPPP
]food-) and  bean	PXOPJPPP
]food-) and  cake	PLOPVPPP
]food-) and  chip	PUOPLPPP
]food-) and  ciabatta	PKOPVPPP
]food-) and  curry	PLOPVPPP
]food-) and  jam	PLQPTPPP
]food-) and  juice	PNNPUPPP
]food-) and  milk	PSQPLPPP
]food-) and  rice	PXOPJPPP
]food-) and  risotto	PKOPVPPP
]food-) and  roll	PKPPVPPP
]food-) and  salad	PJOPWPPP
]food-) and  sandwich	PKOPVPPP
]food-) and  soup	PNMPVPPP
]food-) and  syrup	PTLPOPPP
]food-) and  wrap	SIPPTPPP
]food-) and ^ rice	PVJPPPPP
]food-) colon  bean	TPLPPPPP
]food-) comma  cake	PJVPPPPP
]food-) comma  cheese	POMPTPPP
]food-) comma  coated	PKTPQPPP
]food-) comma  fried	PLTPPPPP
]food-) comma  mince	PMSPPPPP
]food-) comma  patty	PTMPOPPP
]food-) comma  pie	PTMPOPPP
]food-) comma  sausage	PNSPOPPP
]food-) comma ^ papadum	PKUPPPPP
]food-) comma and juice	PWKPMPPP
]food-) comma and pork	PPMPTPPP
]food-) stop  her	VNNPOPPP
]food-) with  chicken	PLUPOPPP
]food-) with  chip	PUKPPPPP
]food-) with  cream	PXKONPPP
]food-) with  curry	PVJPPPPP
]food-) with  dip	PVKPOPPP
]food-) with  dressing	PRKPTPPP
]food-) with  egg	PLUPPPPP
]food-) with  from	PLVPOPPP
]food-) with  fry	PTLPPPPP
]food-) with  impit	PLTPPPPP
]food-) with  inside	OLUPPPPP
]food-) with  onion	PKUPPPPP
]food-) with  pepper	PITPSPPP
]food-) with  poh	PLTPPPPP
]food-) with  pork	PNSPPPPP
]food-) with  rice	PVKPOPPP
]food-) with  salad	PUKPPPPP
]food-) with  street	UOLPOPPP
]food-) with  sugar	PTLPPPPP
]food-) with ^ ajitama	PLTPPPPP
]food-) with ^ batter	VPKPPPPP
]food-) with ^ gravy	PVNPLPPP
]food-) with ^ lemon	PIWPPPPP
]food-) with ^ milk	OOUPMPPP
]food-) with ^ ranch	PULPOPPP
]food-) with ^ rice	OQKPTPPP
]food-) with ^ vegetable	PKPPUPPP
]food-) with ^ water	RLVPLPPP
]food-) with and butter	PULPOPPP
]food-) with and carrot	PKTPRPPP
]food-) with and egg	PSOPNPPP
]food-) with and pickle	PROPPPPP
]food-) with and spinach	PUKPPPPP
]food-) with and tomato	PKSPRPPP
]food-) with and vegetable	PHUPSPPP
]food-) with and yogurt	PUKPPPPP
]food-) with comma shrimp	PNUPMPPP
]food-) with with dressing	PPKPVPPP
]food--   bean	PRUPIPPP
]food--   style	WPPPIPPP
]food--  ^ dry	PPRPNPPP
]food-- with and tea	PWOPKPPP
]food1   dip	PLPPTPPP
]food1   onion	PPLPTPPP
]food2   bun	PPLPTPPP
]food2  ^ rice	PNTPNPPP
]food2  ^ vegetable	OOUPNPPP
]food2 with  cheese	PRNPPPPP
]food2 with ^ cheese	PONPTPPP
]food3   bar	PMNPUPPP
]food3   bean	PUOPLPPP
]food3   grape	MTNPQPPP
]food3 and  focaccia	PMPPSPPP
]food3 with  milk	PUKPPPPP
]measure   chip	RQSPKPPP
]measure  ^ bowl	NOOPNORV
]measure with ^ cheese	PLUPOPPP
]measure()   rice	PNTPNPPP
]milk()   white	PMPPSPPP
]unknown1   cheese	ONMVPPPP
]unknown1   cream	NMNWPPPP
]unknown1   for	UOPKQPPP
]unknown1   sauce	OMOVPPPP
]unknown1  ^ fry	MOPTPPPP
]unknown1  and cream	PONSPPPP
]unknown2   bread	ULRPNPPP
]unknown2  ^ water	SPLOSPPP
]unknown2 with  butter	PNRPPPPP
]unknown3   flavored	POVPKPPP
]unknown3   rice	ORKPTPPP
]unknown3  ^ coffee	PMPPSPPP
]unknown3  ^ milk	MUOOPPPP
]unknown3  ^ rice	MUNSMPPP
^ #0.04 	SPOPOPOP
^ #0/00 	VNQOOMQO
^ #0/00 ^	MONOONUT
^ #0/000 ^	UOOPOPOP
^ #00 	VOOOOOOO
^ #01 	QQQPPKSP
^ #01 colon	YPPPPJNP
^ #01 with	XOPPOMLP
^ #01size ^	OPPPPOSP
^ #02 	\\NPPOGQP
^ #02 ^	QOOPPLSS
^ #02 colon	TOPPSLMP
^ #02size ^	PPOPONUP
^ #03 	\\OPPPILP
^ #03 colon	WOPPNMOP
^ #04 	ZONONNOO
^ #04 colon	WOOPNONP
^ #05 	VOPOJQNR
^ #exact 	VOOONJRR
^ #exact ^	QOOOOKSU
^ #unit 	SMSOOSKP
^ #unit ^	QNOOOLTU
^ #unit comma	RPPPPLRR
^ #w0 	ONPOQMPV
^ #w0 ^	NONOPMTV
^ #w0 stop	VPOPPOKR
^ #w0 with	ROOPOONT
^ #w1 	OOPPQJVQ
^ #w1 with	UPPPPOLP
^ #w2 	QLQOOMTS
^ #w2 ^	QOOPNMVQ
^ #w3 	WOOONLRO
^ #w4 	[NNNNNQO
^ #w5 	MJPOO[PO
^ a 	ZOOOPFSP
^ a stop	VPPPPLNP
^ asize 	TPQPOHTP
^ aunit 	WOOOOLRO
^ aunit ^	PNOPPMRT
^ aunit comma	RPPPOJSR
^0 #04 	VOPPPKPP
^0 #exact 	QOPPRVIO
^0 #unit comma	PPPPPKRT
^0 #unit stop	PPPPPLTP
^0 aunit 	LOOPOZMP
^1 #02 	IOPPP]KP
^1 #03 	LOPPL[PP
^1 #03size 	OOOPPUPP
^1 #04 	LNSPOTPP
^1 #exact 	RPOPPVJO
^1 #unit 	OOPONWPO
^1 #w0 	SMNPOOUO
^1 #w0 with	OPPPPOTO
^1 #w2 	NUPPSONO
^1 aunit 	OOOOOXNO
^2 #0.00 	NMOOM\\OO
^2 #0.02 	GMOOMeMO
^2 #0/00 	NNOPRZJO
^2 #01 	KMNOOaKO
^2 #01 colon	LOPPPUQP
^2 #01 comma	KPPPONYP
^2 #01 line	RPPPOKUP
^2 #01 stop	ZOPPPGQP
^2 #01 with	RPPPOLTP
^2 #01size 	NNOOOYOO
^2 #02 	HONONeKO
^2 #02 colon	VOPPOJRP
^2 #02 comma	PPPPOKWP
^2 #02 stop	ZOPPOLLP
^2 #02 with	NPPPQJWP
^2 #02size 	NNOPOZLP
^2 #03 	CNOONhKO
^2 #03 colon	SOPPPNPP
^2 #04 	KNOPQYPP
^2 #exact 	LNNOPdFN
^2 #exact comma	LPPPPNYN
^2 #exact line	PPPPPLUP
^2 #unit 	LOMNMhGN
^2 #unit and	OOPPPOUO
^2 #unit colon	MLPPPVQP
^2 #unit comma	OOOPOJ\\M
^2 #unit line	PPPPOJWP
^2 #unit with	PPPPSLSP
^2 #w0 	QPQON_GL
^2 #w0 and	OPOPOMWP
^2 #w0 comma	QPOPNLWP
^2 #w0 line	NPPPRLTR
^2 #w0 with	OPOPQMTP
^2 #w0size 	NNPPNURO
^2 #w1 	LMOOOaJO
^2 #w1 comma	WPPPPKNP
^2 #w1 with	VRPPOJQO
^2 #w1size 	NMOPO[NO
^2 #w2 	OHPNMeKN
^2 #w2 comma	SPPPOMQP
^2 #w2 with	OOPPONVP
^2 #w2size 	NNPOOYOO
^2 #w3 	EQOOO\`MO
^2 #w4 	KLPPP[PP
^2 a 	NMNNN_MN
^2 a stop	VPPPPJPP
^2 a with	ORPPUFUP
^2 aexact 	MNPOOXOO
^2 asize 	NMOON[OO
^2 aunit 	NNNNMdJN
^2 aunit and	NOPPONVP
^2 aunit comma	VPPPPIRP
^2 aunit with	RPPPPLSP
^3 #0.02 	VPPPSHPP
^3 #02 	SQPPTKOP
^3 #02 colon	KRPPQPRP
^3 #02 with	PPPPNLWP
^3 #03 	PSPPPKRP
^3 #04 	MNPPPUPP
^3 #exact 	LPPPOXMQ
^3 #unit 	RLOPPUPO
^3 #unit line	PPPPPLWO
^3 #w0 	KNPPPXOP
^3 #w2 	MUNPROPO
^3 #w3 	TNPPSLOP
^3 a 	TPPPOOOP
^4 #0.02 	SPPPPMPP
^4 #03 	TPPPUGRP
^4 #03 comma	QPPPOMSP
^4 #04 	RTQOQHPO
^4 #exact comma	SPPPOGVR
^4 #exact stop	ROPPPKUP
^4 #unit 	UTPPPDUP
^4 #unit comma	SPPPPKTO
^4 #unit with	PPPPOKWP
^4 #w3 	UPPPOLPP
^4 #w4 	WPPPPJPP
^4 aunit 	VNPPPLPP
_ #01 colon	QPPPWKNP
_ #02 	QOPPSPOO
_ #04 	LQOOUTNO
_ #04 colon	TOOPSLOP
_ #05 	MQOORQNS
_ #exact colon	QMPPSVJP
_ #unit 	PPOOQQRM
_ #unit with	NOPPPUOO
_ #w0 	PPOPPRSL
_ #w0 comma	MOPPPUPO
_ #w0size 	NMPPPVOP
_ #w1 comma	MPPPTRNP
_ a colon	MPPPPSPP
_0 #02 	QPPPOTKP
_0 #exact 	SPPPTLPM
_0 #exact colon	PPPPPULP
_0 #unit 	ROQPOVJO
_0 aunit and	MOPPOUPP
_1 #02 	QPPPSQLP
_1 #exact with	PPOPPTNP
_1 #unit 	OPOPOTQN
_1 #w0 	TPOPPOMS
_1 aunit with	MOOPOVOP
_2 #0/00 	POQOMOUQ
_2 #01 	PPPOOPSP
_2 #01 comma	QOOOOTPO
_2 #01 with	OOOPOVNP
_2 #01size 	OPPPNOUP
_2 #02 	OOPOLMYP
_2 #02 colon	MPOPOLYP
_2 #02 comma	LOOPOUQQ
_2 #02 line	TOPOPRMO
_2 #02 with	OPOPPVMP
_2 #02size 	PPPPNNVP
_2 #03 	SOOPJKZO
_2 #04 	JPOPLN\\P
_2 #exact 	MOOOMNYP
_2 #exact colon	OPOPOIZP
_2 #exact comma	OOOPOOTQ
_2 #exact stop	OPPPPMWN
_2 #exact with	OPOPPVNO
_2 #unit 	MOPOML\\P
_2 #unit and	OOOPOWNO
_2 #unit comma	OOPOONTS
_2 #unit with	WONOOUJN
_2 #w0 	ONPOOMST
_2 #w0 colon	OPSPPNLT
_2 #w0 comma	ONNOOOQV
_2 #w0 stop	NOOOORRR
_2 #w1 	WOOOMLSP
_2 #w1 stop	IPPPOUTP
_2 #w2 	RPQOMNSO
_2 #w4 	IOOOPO[P
_2 #x1 	ONOPOPVP
_2 #x2 	OOOONOWO
_2 #x3 	OOOPMPVP
_2 a line	NPPPOUPP
_2 a with	WOOOQMOO
_2 asize 	TPOOOLTP
_2 asize and	NPOPOWNP
_2 aunit 	MOOONPUS
_2 aunit colon	PPPPPKUP
_2 aunit with	UOOOPONO
_3 #0.002 	SPPPOPPP
_3 #0.02 	YPPPPHPP
_3 #02 	ROPPTOMP
_3 #02 line	WPPPPKOP
_3 #02 stop	RPPPPLSP
_3 #w2 	VNNOQRLO
_4 #0.003 	UOOPNPOP
_4 #02 	SPPPOUJP
_4 #03 	WOOOMUGQ
_4 #04 	ROUONONP
_4 #04 and	NOPPNVPP
_4 #05 comma	WPOOOPNO
_4 #05 with	VOOPNPOO
_4 #exact 	TOOOOPLT
_4 #exact comma	OPPPPTQM
_4 #unit 	WPPPORFS
_4 #w3 	XOOOQLOO
_4 #w4 	YNNNOQNO
\`#0.00 food(- false	ONOONWOO
\`#0.02 food() false	MOPPPVOP
\`#0.02 food() true	LOPPOVOP
\`#0.02 food(- false	MOOONZOO
\`#0.02 food2 true	WPPPOKPP
\`#0/00 #exact false	PPPPNNUP
\`#0/00 ^ undefined	MONOONUT
\`#0/00 chatter false	XPRPOKLP
\`#0/00 food() false	NPOPTSMP
\`#0/00 food() undefined	ONOPNZMP
\`#0/000 ^ undefined	UOOPOPOP
\`#0/002 chatter false	WMPPNOPP
\`#01 #01 false	VPPPPIRP
\`#01 #exact false	NOPPOOUP
\`#01 #unit false	KOPPPUPP
\`#01 chatter false	WQPPOFSP
\`#01 chatter true	VPPPPNMP
\`#01 chatter undefined	UPPPQOKP
\`#01 detail(- false	OOOPPVMP
\`#01 food() false	ONOPOXNO
\`#01 food() true	QPPPPLTP
\`#01 food() undefined	OOOPPVLQ
\`#01 unknown3 undefined	MPSPOULP
\`#01size ^ undefined	OPPPPOSP
\`#01size food() false	OOPPPZJP
\`#01size food() true	PPPPPLUP
\`#02 #exact false	NPPPOPTP
\`#02 #w2 false	MNPPPUPP
\`#02 ^ undefined	QOOPPLSS
\`#02 a false	RPPPPNPP
\`#02 chatter false	ROPPONSP
\`#02 chatter true	YPPPPHOP
\`#02 chatter(- true	POPPPTNP
\`#02 detail false	NPPPWKPP
\`#02 detail true	IPPPN\\MP
\`#02 detail(- true	LOPPO\\JP
\`#02 energy undefined	VPPPPJPP
\`#02 figure false	LSPPOPRP
\`#02 food() false	MOOPORUO
\`#02 food() true	KNOOO\`KO
\`#02 food(- false	OSOONMUO
\`#02 food(- true	INPPOaIP
\`#02 food1 true	VPPPPHPR
\`#02 food2 false	MXPPPJQP
\`#02 food3 true	GOPPPWSP
\`#02 unknown1 false	XPPPOHRP
\`#02 unknown1 true	VPPPPJPP
\`#02 unknown2 true	SPPPOLRP
\`#02 unknown3 false	TORPPMNP
\`#02 unknown3 true	SPPPQOMP
\`#02 unknown3 undefined	PORPPXHP
\`#02size ^ undefined	PPOPONUP
\`#02size food() true	NMOPPYMP
\`#02size food(- true	OPPPPVLP
\`#03 #03 false	QSPPPLPP
\`#03 #04 false	UPPPPMOP
\`#03 chatter false	[OPPOHPP
\`#03 detail false	NOPPRULP
\`#03 detail true	MPPPPUOP
\`#03 food() false	KSPPPSQP
\`#03 food() true	GMOOLcOO
\`#03 food(- true	JPPPOYOP
\`#03 food2 false	PSPPSLOP
\`#03 food3 true	LPPPPUPP
\`#03 seller false	KPPPPUPP
\`#03 unknown3 false	UPPPONNP
\`#03size food() true	NMPPOXOP
\`#04 chatter false	PPPPQLSP
\`#04 chatter true	KOPPNXPP
\`#04 detail() true	NPOPUOOP
\`#04 food() false	ITSPROPP
\`#04 food() true	KLOPOZQP
\`#04 food(- true	KLPPPYPP
\`#04 food1 true	VNPPPMPP
\`#04 food2 false	LVPPPNPP
\`#04 food2 undefined	LOPPRTPP
\`#04 unknown3 false	VOPPPKPP
\`#04 unknown3 undefined	YPNPMOLP
\`#05 chatter false	RQOORNNP
\`#05 chatter true	KOPPPSSR
\`#05 food() false	KTPPOOTO
\`#05 food() undefined	UOPPNOOP
\`#05 food(- false	LTOPSOPO
\`#05 food1 false	UNPPPNPP
\`#05 food1 true	KSUPNOOP
\`#05 food3 false	WMPPPOPO
\`#05 unknown1 undefined	UPOPNPOO
\`#05 unknown3 false	OROPMVOO
\`#05 unknown3 true	ULPPNRPP
\`#exact #01 false	PPPPPLUP
\`#exact #02 false	PPPPPKVP
\`#exact #exact false	HOPPPXRP
\`#exact #unit false	OPPPPMUP
\`#exact ^ undefined	QOOOOKSU
\`#exact chatter false	VOOOOEXP
\`#exact chatter true	SPPPPMPP
\`#exact chatter undefined	OPPPOJPX
\`#exact detail false	TOOPSKPO
\`#exact detail undefined	LPPPOJZR
\`#exact detail(- false	MOOPPYNO
\`#exact food() false	OOOONVRN
\`#exact food() true	OOPPPWLO
\`#exact food() undefined	ROOPQSMO
\`#exact food(- false	OOOOMVQO
\`#exact food2 undefined	WPPPPLOO
\`#exact measure(- false	NPPPPTOP
\`#exact unknown1 false	RPPPPHXP
\`#exact unknown3 undefined	MOPPPYLO
\`#unit #01 false	PPPPPJXO
\`#unit #exact false	MLPPPRVP
\`#unit #unit false	OOPPPMVP
\`#unit ^ undefined	QNOOOLTU
\`#unit chatter false	SPOPOKVO
\`#unit chatter true	RNPPOMUO
\`#unit chatter undefined	NOPPUKOT
\`#unit chatter(- false	ONPPPYKP
\`#unit detail false	NQTPOMSP
\`#unit detail true	NPPPPTNP
\`#unit detail(- false	OOOPOXMO
\`#unit energy false	OPPPPMTP
\`#unit food() false	OQMONVQN
\`#unit food() true	ROOPOWJO
\`#unit food() undefined	NMOOOVQP
\`#unit food(- false	PROOOWLO
\`#unit food1 false	PPPPPWJP
\`#unit unknown1 false	SPSPPISP
\`#unit unknown2 undefined	PPPPPRLS
\`#w0 #01 false	OPPPRMTO
\`#w0 #02 false	NPOPOLYP
\`#w0 #unit false	LPPPPOWN
\`#w0 #w0 undefined	SPOPPNMT
\`#w0 ^ undefined	NONOPMTV
\`#w0 a false	OPPPPMWO
\`#w0 chatter false	SPPOOKPS
\`#w0 chatter undefined	MONPOMSV
\`#w0 detail false	NPOPSULO
\`#w0 detail(- false	SOOPRTKM
\`#w0 food() false	PPPONVPM
\`#w0 food() undefined	OMRONZMM
\`#w0 food(- false	KONOPZRN
\`#w0 food1 false	PSRPPMMR
\`#w0 seller false	MOPPPTOQ
\`#w0 unknown1 false	YPOPPLNO
\`#w0 unknown2 undefined	TPSPPOLN
\`#w0 unknown3 false	MROPOMWP
\`#w1 chatter false	WOPPOMOO
\`#w1 chatter true	WPPPPKOP
\`#w1 chatter undefined	WPPPPMMP
\`#w1 detail false	IOOPPZOP
\`#w1 detail undefined	OPPPPPRP
\`#w1 detail(- false	MPPPNXNP
\`#w1 energy undefined	NPPPPNTP
\`#w1 food() false	ONOPOXNP
\`#w1 food() undefined	KRPPORTP
\`#w1 food(- false	NOOOPWMO
\`#w1 measure false	XPPPOMMP
\`#w1 unknown1 false	VPPPPKOP
\`#w1size food() false	POOPPWMP
\`#w2 #w1 false	MPPPOOVP
\`#w2 ^ undefined	QOOPNMVQ
\`#w2 chatter false	TNOOOLVO
\`#w2 chatter true	XOPPPMMP
\`#w2 chatter undefined	KPPPPOWP
\`#w2 detail true	MMOPPTTP
\`#w2 detail() false	MMPPPWOP
\`#w2 detail(- true	OLOPOZNO
\`#w2 energy false	NMPPPMPY
\`#w2 food() false	LTOPOOSO
\`#w2 food() true	RJNOM\\NO
\`#w2 food(- false	NUPPRLPP
\`#w2 food(- true	NKOOO\\NO
\`#w2 food2 false	LMPPOWQP
\`#w2 unknown1 false	TPPPPNMP
\`#w2 unknown2 false	LSPPPTOP
\`#w2 unknown2 true	SVPPPIOP
\`#w2 unknown3 false	NRTPRNMO
\`#w3 #w4 false	TOPPPMPP
\`#w3 #w4 undefined	VPPPMONP
\`#w3 chatter false	VQPPOJQP
\`#w3 detail() true	MOPPOWOP
\`#w3 detail(- true	LOPPPXOP
\`#w3 food() true	MJOPQ[NP
\`#w3 food() undefined	XQPPPGPP
\`#w3 food(- true	ONPPNWOP
\`#w3 unknown1 false	UOPPONOP
\`#w3 unknown2 false	KOPPPWPP
\`#w3 unknown3 undefined	LPPPNPXP
\`#w4 chatter false	VOOOOOOO
\`#w4 food() true	LKPPPYPP
\`#w4 food(- true	NOOPPUPP
\`#x2 food() false	PPPPNPTP
\`a chatter false	QOPPPMUP
\`a chatter(- false	GPPPQZOP
\`a detail false	TOPPOPOP
\`a detail undefined	SPPPPKOT
\`a detail(- false	QOOPNUOP
\`a food() false	ROOOPTMO
\`a food() undefined	JOOOPXQO
\`a food(- false	KOOPPZNO
\`a food1 false	VPPPOJQP
\`a food3 undefined	NPPPPTPP
\`a unknown1 false	YPPPPHPP
\`a unknown2 false	VPPPPKQP
\`a unknown3 undefined	LPPPNWOP
\`aexact chatter false	WOPPMOPP
\`asize #w1 undefined	PPPPPMTP
\`asize detail(- false	LOPPPXNP
\`asize food() undefined	QOOPOUNP
\`asize measure() false	PPPPPKVP
\`aunit #unit false	PPPPPMSP
\`aunit ^ undefined	PNOPPMRT
\`aunit a false	RPPPOKUP
\`aunit chatter false	SOOOOKTQ
\`aunit chatter(- false	KOPPOYOO
\`aunit detail false	OOPOPWMO
\`aunit detail undefined	OPPPPMUP
\`aunit detail(- false	MOOOOYMO
\`aunit detail(- true	UPPPPLPP
\`aunit food() false	LOOOO\\NO
\`aunit food() undefined	PNOOOTQO
\`aunit food(- false	PPOONWNO
\`aunit food(- true	XPPPPJPP
\`aunit food1 false	LPPPPTPP
\`aunit food3 undefined	JPPPPVPP
\`aunit measure false	LPPPPVOP
\`aunit unknown1 false	VPPPPJPP
\`aunit unknown1 undefined	TPPPPLQP
\`aunit unknown2 false	OOPPPSPO
\`aunit unknown3 undefined	KPPPPWOP
aabsent  chatter	ZOOPIPPP
aabsent  detail	PQKUPPPP
aabsent  food()	ONPMWPPP
aabsent  food-)	LMNO]POP
aabsent  unknown3	NQOOTPPP
aabsent and food()	OIM^NPPP
aabsent and food(-	PMOUOPPP
aafter  #unit	MOOPPWOO
aafter  #w0	MOOPPURO
aafter  aunit	TPPPPPLP
aafter  chatter	_KPOJOOO
aafter  detail	MK[RMPOO
aafter  detail(-	OWMONPOP
aafter  figure	SNPPPPPP
aafter  food()	YXJOGPOP
aafter  food(-	P[LOKPOP
aafter  food1	UNSPLPPP
aafter  food2	SKWPLPPP
aafter  food3	XPMPLPPP
aafter  measure	LQPOLK\`M
aafter  measure()	NNOONM_M
aafter  unknown1	VNOPOOPP
aafter  unknown3	WNNQNPOO
aafter and a	KPPPPVPP
aafter and chatter(-	PUNOOPPP
aafter and detail(-	PVMPNPPP
aafter and food()	NYNOLPOP
aafter and food(-	OXLONPPP
aafter colon #exact	PPPPPLVO
aafter comma #unit	POPPPUMP
aafter comma chatter	TNRPMPPP
aafter comma detail	TROPLPPP
aafter comma detail(-	OWMOOOOO
aafter comma food()	OUOONPPP
aafter comma food(-	OUPOOOOO
aafter comma unknown1	VNPPMPPP
aafter comma unknown2	VNMPPPPP
aafter comma unknown3	MWOOOPPP
aafter line detail(-	PUNPOPPP
aafter line food()	O[IPNPPP
aafter line food(-	PVMPOPPP
aafter line food3	UTLOMPPP
aafter stop detail(-	PWMPNPPP
aafter stop food()	OXMONOOO
aafter stop food(-	PVMPOPPP
aafter with detail	QVKPOPPP
aafter with detail()	PLVPOPPP
aafter with food3	USJPOPPP
aafter with measure	XOOPONNO
aafter with unknown3	SULOOPPP
abefore  #00	LPPPPTPP
abefore  #02	NUPPPMPP
abefore  #04	JZPPONPP
abefore  #05	HXPPORPP
abefore  #unit	PXPPPIPP
abefore  #w3	OUPPPLPP
abefore  a	UPPPPKPP
abefore  chatter	STOOMOOO
abefore  chatter()	KTWONOOO
abefore  chatter(-	M^PNLNNN
abefore  detail	XVONJNON
abefore  detail()	ZRNOLNOO
abefore  detail(-	N]RNKNNN
abefore  energy	NNPPOVRM
abefore  food()	LcWMFMMM
abefore  food(-	LbSMINMM
abefore  food1	QRRONOPO
abefore  food2	TWNOKOOO
abefore  food3	L\\QOKOOO
abefore  measure	MRPONWNO
abefore  measure()	NQOOOWNO
abefore  measure(-	MYQOMOOO
abefore  milk()	MYNONOOO
abefore  milk(-	OURPLOPP
abefore  seller	GZSOOOOO
abefore  seller(-	MWQOOOOO
abefore  unknown1	MSPPPPPP
abefore  unknown2	XSLONNOO
abefore  unknown3	N]MONNOO
abefore colon #exact	MMPPPXNP
aname  #0.002	TOPPOPOP
aname  #01	OPPPONVP
aname  #01size	PPPPNNUP
aname  #02	QOPOPLVP
aname  #02size	PPPPNMWP
aname  #03	PPPPQLUP
aname  #exact	OOOONMYP
aname  #unit	POQOMOXN
aname  #w0	POQONMTR
aname  #w1	KPPPQPSQ
aname  #x1	OOOPMPVP
aname  #x2	OOOOMOXO
aname  #x3	OOOPMPVP
aname  a	LPPPWQMP
aname  aunit	LPPPMSVO
aname  chatter	MOQNYONO
aname  chatter(-	QLOOVPOO
aname  chatter--	MNROZNNO
aname  detail	QLQOWONO
aname  detail()	LOROXONO
aname  detail(-	PMMOYPOP
aname  detail--	NMQN[NNN
aname  energy	OPPOPMXN
aname  food()	MOKMbNNN
aname  food(-	OKNO\\OOO
aname  food-)	JRNMbMLM
aname  food--	NPPNZNMN
aname  food1	LNOO[ONO
aname  food2	LPON\\ONO
aname  food3	MPMO\\ONO
aname  measure	NNQOYOON
aname  measure()	RONOXMMO
aname  measure(-	OMNPYOOP
aname  measure--	ONOOXONO
aname  milk()	OOOPUPOP
aname  milk(-	OMOPXOOP
aname  milk-)	ONOOWOOO
aname  unknown2	RPOOTONO
aname  unknown3	QNNPWONO
aname and #02	LOPPOWQO
aname and #03	OOPPOUOP
aname and #04	NOPPNVPP
aname and #unit	OOPPOWNO
aname and #w2	MNOONVSO
aname and asize	OPPPOTOP
aname and aunit	TNOONUNO
aname and chatter	USNOONOO
aname and chatter(-	ONOOVOPP
aname and detail	PUHOVOOO
aname and detail(-	OTJOVOOO
aname and energy	PSPPNTMO
aname and food()	N\\DOXOOO
aname and food(-	PUGOXOOO
aname and food-)	MQLN]NOO
aname and food--	NOOOXOOO
aname and food1	KSNOVOOO
aname and food2	ORJOXOOO
aname and food3	LONOZOOO
aname and unknown1	WNPPLOPP
aname and unknown2	XQNOMOOO
aname and unknown3	RRNPOOPP
aname colon #01	LPOPTNSP
aname colon #02	MPOPOOWP
aname colon #03	LOOPRSPP
aname colon #exact	OPOPQOPS
aname colon #unit	OPNPQMWN
aname colon aunit	PPPPPKUP
aname colon chatter	TOROMOOO
aname colon chatter(-	PLVPOPPP
aname colon detail	PMROSPOO
aname colon detail(-	PMYPLPPP
aname colon energy	OPOPONWN
aname colon food()	PHZOQOOO
aname colon food(-	OHVPUPOP
aname colon food3	PNOOVPOO
aname colon measure	VPQPMMPO
aname colon measure(-	PLVPOPPP
aname colon seller	LONPXPOP
aname colon unknown3	PLWPOPPP
aname comma #exact	OOOOOUQN
aname comma #w2	LMOONVVO
aname comma chatter	RMTOSOOO
aname comma chatter(-	N[OOLOOO
aname comma detail	NMTNVONO
aname comma detail(-	QWNONOOO
aname comma food()	Q[INQOOO
aname comma food(-	O_JOMOOO
aname comma food1	UOPOPOOO
aname comma measure	RMQOSOPO
aname comma measure(-	OXNOMOOO
aname comma seller(-	OWOPNOOP
aname comma unknown1	NOPOVOOO
aname comma unknown2	NPYOMOOO
aname comma unknown3	PYOOLOOO
aname line #02	UOPPPOMP
aname line #exact	OOPPPXKO
aname line #unit	TOPPPSLO
aname line chatter(-	OWOPNOPP
aname line detail()	OUOPNPPP
aname line detail(-	O\\KOMOOO
aname line food()	P[KONOOO
aname line food(-	ObHOKOOO
aname line measure(-	PUNPOPPP
aname line unknown3	QUNOOOOO
aname stop #01	NPPPUMOP
aname stop #02	KOPPPVPP
aname stop chatter	[LNOMOOO
aname stop chatter(-	OWOOMOOO
aname stop detail	TNIPWPPP
aname stop detail(-	OTPOOOPP
aname stop food(-	OYNOMOOO
aname stop unknown2	XONPMPOP
aname stop unknown3	NXNONOOO
aname with #01	OOOPOVMP
aname with #02	NOOPPYLP
aname with #exact	OOOPPYKO
aname with #unit	QONPPXKO
aname with aunit	RNOOPUNO
aname with chatter	VLQOROOO
aname with food()	RPRNUMNN
aname with food-)	LQRNXNNN
aname with food--	OSOOTOOO
aname with food2	RNSORNOO
aname with food3	TPRONOOO
aname with measure	VNQOOQMO
aname with unknown1	VPOOOOOO
aname with unknown2	UMSONOOO
aname with unknown3	WMSOMOOO
apart  #02	NPOPWOMP
apart  #w0	TPQPRMNO
apart  #w1	\\OOPNKNO
apart  chatter	KOMO\\OOO
apart  chatter()	VMNPOPPP
apart  chatter(-	OKWOQPPP
apart  detail	TJOPUOOO
apart  detail(-	PEYOUPPO
apart  energy	PPPPPPIX
apart  food()	OBTN\`OOO
apart  food(-	OC\\OTPOO
apart  food-)	LNON_NNN
apart  food--	ONNOWOOO
apart  food2	LLMN_OOO
apart  food3	KLTOXOOO
apart  measure	LOQO]IMQ
apart  measure()	OOOPXOMO
apart  measure(-	PNWPLPPP
apart  unknown2	IOOP[PPP
apart  unknown3	JKVOXPOO
apart and #unit	OPNPPWNO
apart and a	VPOPPKPP
apart and chatter	QNUPNPPP
apart and chatter(-	OMVOOPPP
apart and detail	QLTOROOO
apart and detail()	NMUPQPPP
apart and detail(-	OJYPOPPP
apart and food()	LDhNLOOO
apart and food(-	OEbOKPOP
apart and food-)	OOVPMPPP
apart and food2	NL\`OHPOO
apart and food3	KM_PJPPP
apart and measure	OPUPPMPP
apart and unknown2	IPPPWPPP
apart and unknown3	JJ_POPPP
apart comma #01	OPOPPSOP
apart comma #exact	OPOPPRLU
apart comma chatter	WOQOLOOO
apart comma chatter(-	PIXPPPPP
apart comma detail	OPZQFPOO
apart comma detail()	MOXONOPO
apart comma detail(-	PMVPOPPP
apart comma food()	MKcOJOOO
apart comma food(-	PG\\OOPPP
apart comma food2	MO\\OKPPO
apart comma food3	NM\\OKOOO
apart comma measure	NOQOLQRS
apart comma unknown1	[PNPIPPP
apart comma unknown3	NH[POPPP
apart line detail	OUOPNPPP
apart line detail(-	PKVPOPPP
apart line food()	OKYONPPP
apart line food(-	PJWPPPPP
apart stop chatter	OOUPOPPP
apart stop food()	PYJPNPPP
apart stop unknown2	LOWPOPPP
apart with asize	SPSPPKOP
apart with detail	MNZOMPPP
apart with detail()	NOTPOPPP
apart with food()	OQYOJOOO
apart with food3	QMVPNPPP
apart with measure	NOVPOQMO
atalk  #01	VOPOPLOQ
atalk  #02	UOPOOQMP
atalk  #03	VOOOOMPP
atalk  #04	UNQOOMRO
atalk  #05	WLOOMNOS
atalk  #w1size	MNPPPXNP
atalk  #w5	[MOOONNO
atalk  a	TOOOOORO
atalk  chatter	dQOT?NNN
atalk  chatter()	XKOOPPOP
atalk  chatter--	VNPPMPPP
atalk  detail	YQPRFOOO
atalk  detail()	XOOOMOOO
atalk  detail(-	MVTSJOOO
atalk  food()	VWTV?NNN
atalk  food(-	PXQSHOOO
atalk  food-)	aRPR=OOO
atalk  food--	XOPPJPPP
atalk  food1	bMPPGNNN
atalk  food2	\`NOTCONO
atalk  food3	XPSRHONO
atalk  measure	[PMOISON
atalk  measure()	POOOMUQO
atalk  measure(-	RTLPNPPP
atalk  seller	XMOOOOOO
atalk  unknown1	_MPNKNNN
atalk  unknown2	_LROINNN
atalk  unknown3	ZNPRLNNN
atalk and #02	VPPPPLOP
atalk and #w1	KPPPPWOP
atalk and aunit	JPPPPVPP
atalk and chatter	VOOOOOOO
atalk and detail	ZMOOMPPP
atalk and detail()	YNLPNPPP
atalk and food()	aKKOMPOO
atalk and food-)	]KOOLOOO
atalk and food2	YNMONPPP
atalk and food3	\\MJPNPPP
atalk and unknown3	YMLOOPPP
atalk colon #00	WNOOOOOO
atalk colon #01	XOPPNNMO
atalk colon #02	UOPPOQLP
atalk colon #03	[OOPOKNO
atalk colon #04	XOOONOOO
atalk colon #05	WOOPOOON
atalk colon a	MPPPPSPP
atalk colon detail	MUNPPPPP
atalk colon energy	NOPPPPLX
atalk colon food(-	PXLONPPO
atalk comma #02	NOPPPLWP
atalk comma #exact	TPPPPGTQ
atalk comma #unit	OOPPPPXK
atalk comma a	NPPPPUOP
atalk comma aunit	KOOPPTUO
atalk comma chatter	_MLONNOO
atalk comma detail	[NIQNPPP
atalk comma detail()	SMPPPPPP
atalk comma energy	QOPPPMNV
atalk comma food()	VOQONOOO
atalk comma food2	[LNONOOO
atalk comma measure	TOPPOONQ
atalk comma unknown1	ZNOOLOOO
atalk comma unknown2	\\NJOOOOO
atalk comma unknown3	^GNOOOOO
atalk line food()	OVMPPPPP
atalk line food(-	OVLPPPPP
atalk stop #01	PPPPOTOP
atalk stop a	JPPPPXPP
atalk stop aunit	MOPPPXNP
atalk stop chatter	YMOONOOO
atalk stop food()	OTQONOOP
atalk stop food2	WNNPOPPP
atalk stop food3	XOLONPOP
atalk stop unknown2	YMNOOOOO
atalk stop unknown3	WKOPPPPP
atalk with #unit	UOOOOTLN
atalk with #w0	VPNPOSLN
atalk with #w1	MPPPPUOP
atalk with aunit	UOOOOQNO
atalk with chatter	]NMONOOO
atalk with detail	ROUONOOO
atalk with detail(-	PMUPOOPP
atalk with food()	SM\\NJONO
atalk with food(-	OJ\\ONOOO
atalk with food1	ZLPOMOOO
atalk with food2	TOVOKOOO
atalk with food3	QKYONOOO
atalk with measure	UOPOOLRO
atalk with measure(-	NNWOOOOO
atalk with unknown3	VJUONOOO
aundefined  #exact	PNPPPUNP
aundefined  aunit	ONPPPTPP
aundefined  detail(-	RROPONPP
aundefined  food()	RUNONNPO
aundefined  food3	OUOPONPP
aundefined  seller	QTPPOMPO
aundefined with a	UPPPPLPP
aundefined with detail	UNNPOPPP
awhole  #exact	UPPPPKPP
awhole  chatter	YMOPMPPP
awhole  detail	XNKPPPPP
awhole  food1	VPPPKPPP
awhole  food2	VNOPNPPP
awhole  measure	NPPPNPI\\
awhole  measure()	OPPPNOJZ
awhole  unknown3	VJPPPPPP
awhole with unknown3	TOOPPPPP
babsent #exactg	PPPPPTON
babsent added	WPPPJPPP
babsent iced	MRKXOPPP
babsent no	VOOPLPPP
babsent onion	PNMTQPPP
babsent sour	PKOXOPPP
babsent \u7c89	MOPOTPPP
bafter #01	LPPPPVOP
bafter #02	TOPPPRMP
bafter #03	ROPPPSMP
bafter #exactg	OOPOPMXN
bafter #unitcup	PPPPPULP
bafter #w0half	POOPPSRN
bafter #w2	QOPPPLUP
bafter a	LPPPOUPP
bafter air	KQTPPPPP
bafter baked	PMTPPPPP
bafter banana	MWMPOPPP
bafter biscuit	YKNPOPPP
bafter black	PLUPOPPP
bafter boiled	LNWPPPPP
bafter bone	LOVPPPPP
bafter bowl	NNOONM_M
bafter cabbage	PSMPPPPP
bafter cob	VMOPNPPP
bafter coconut	OTMPPPPP
bafter cold	RSLPPPPP
bafter cooked	MMXPPPPP
bafter cooky	SJSPOPPP
bafter cup	OPOPOOUO
bafter donne	UMOPOPPP
bafter dry	PJXPPPPP
bafter each	VNNPOPPP
bafter egg	RSLPOPPP
bafter energy	OOPOOWVG
bafter figure	WLPPOPPP
bafter garlic	PSNPPPPP
bafter glass	MPPPPOUO
bafter granola	PVKPPPPP
bafter ham	PKUPPPPP
bafter ketchup	OTNPOPPP
bafter leg	UOOPMPPP
bafter maple	OIXPPPPP
bafter multigrain	ONVPNPPP
bafter no	YNOPLPPP
bafter nos	WLOPOPPP
bafter pickled	PTMPPPPP
bafter plate	MPPPOOXM
bafter podded	NNTPPPPP
bafter raw	NLWPPPPP
bafter restaurant	VNMPPPPP
bafter roasted	PULPPPPP
bafter roll	YKOPMPPP
bafter salmon	PIWPPPPP
bafter shell	KPUPPPPP
bafter shredded	PULPPPPP
bafter shrimp	PUKPPPPP
bafter skinless	PPJWPPPP
bafter soup	SJTPOPPP
bafter tartare	OUMPOPPP
bafter teriyaki	PLTPPPPP
bafter tomato	ORPPOPPP
bafter water	PKVPPPPP
bafter whole	SOUPOPJP
bafter wholemeal	PRNPPPPP
bafter wing	VMPPNPPP
bbefore #02	NTPPPNPP
bbefore #03	IWPPPPPP
bbefore #04	JZPPONPP
bbefore #05	HXPPORPP
bbefore #unitcup	OMPPPTPP
bbefore #w3	OUPPPLPP
bbefore a	UPPPPKPP
bbefore bag	OMPPPUOP
bbefore bagel	NWNPMPPP
bbefore baked	G]OPOPPP
bbefore banana	NNVPOPPP
bbefore bar	NUPPONPP
bbefore bara	OLUPOPPP
bbefore batata	PMSPPPPP
bbefore beef	PKVPPPPP
bbefore blue	LWNPPPPP
bbefore boiled	LWNPPPPP
bbefore bone	KWPPPPPP
bbefore bowl	OOPPOVNO
bbefore braised	MVNPPPPP
bbefore brandy	MSPPPPPP
bbefore brewed	KUPPPPPP
bbefore bright	UMOPOPPP
bbefore brioch	PLTPPPPP
bbefore brown	MWNPOPPP
bbefore buttermilk	LUOPPPPP
bbefore buttery	VKPPPPPP
bbefore cabbage	PUKPPPPP
bbefore cafe	KVPPPPPP
bbefore can	LKPPP[OP
bbefore canned	MVNPPPPP
bbefore carrot	ONSPPPPP
bbefore carton	OLPPPUPP
bbefore cat	KUPPPPPP
bbefore cereal	VLOPPPPP
bbefore charred	VJPPPPPP
bbefore cheese	MVOPOPPP
bbefore cherry	NMVPPPPP
bbefore chewy	WJPPPPPP
bbefore chia	PKVPOPPP
bbefore chicken	OQQPOPPP
bbefore chilled	VKPPPPPP
bbefore chocolate	OYIPPPPP
bbefore chunky	TLPPPPPP
bbefore classic	UKPPPPPP
bbefore clementine	MVNPPPPP
bbefore cloud	VKPPPPPP
bbefore cloudy	LUOPPPPP
bbefore cold	UKQPPPPP
bbefore cooked	HZPPOOPP
bbefore cooky	LXNPNPPP
bbefore cool	WKOPPPPP
bbefore crackling	XJNPPPPP
bbefore creamy	XJPPOPPP
bbefore crisp	ZJOOOOPO
bbefore crispy	ULOPPPPP
bbefore cup	OLPPOWPP
bbefore custard	WMLPPPPP
bbefore date	LWNOOPPP
bbefore decadent	UKPPPPPP
bbefore deep	XHPPPPPP
bbefore dense	VKOPPPPP
bbefore diet	PULPPPPP
bbefore dried	OTMPPPPP
bbefore dry	NVNPPPPP
bbefore dumpling	PSNPPPPP
bbefore egg	OMWOOPPO
bbefore energy	KSOPOURM
bbefore espresso	PKUPPPPP
bbefore feather	SMPPPPPP
bbefore fiber	KUPPPPPP
bbefore flaky	WJPPPPPP
bbefore flour	PJVPPPPP
bbefore fluffy	XIPPPPPP
bbefore fortune	MTPPOPPP
bbefore fragrant	ULPPPPPP
bbefore fresh	LSRPPPPP
bbefore freshly	VKOPPPPP
bbefore from	SMPPPPPP
bbefore frosted	KVPPPPPP
bbefore frothy	WJPPPPPP
bbefore frozen	JOXPOPPP
bbefore fruit	NVMPOPPP
bbefore fudgy	SMPPPPPP
bbefore full	WIPPPPPP
bbefore garlicky	TLPPPPPP
bbefore ginger	NTNPPPPP
bbefore go	ULPPPPPP
bbefore golden	YJOPPPPP
bbefore gooey	TLPPPPPP
bbefore grandma	GYPPPPPP
bbefore grated	PRNPPPPP
bbefore gravy	PULPPPPP
bbefore green	LYNPOOPP
bbefore grilled	KSRPPPPP
bbefore gs	VKPPOPPP
bbefore guacamole	PTLPPPPP
bbefore hearty	UKPPPPPP
bbefore her	WJPPPPPP
bbefore herb	TLPPPPPP
bbefore his	VJPPPPPP
bbefore homemade	JVPPPPPP
bbefore hot	OSPPOPPP
bbefore iced	MVNPOPPP
bbefore instant	KVPPOPPP
bbefore juicy	XJOPPPPP
bbefore jumbo	PRTPPJPP
bbefore large	PVPPPJPP
bbefore leftover	TMOPPPPP
bbefore lemon	RKTPPPPP
bbefore light	PWKPOPPP
bbefore luscious	ULPPPPPP
bbefore meat	MTPPPPPP
bbefore melting	VLOPPPPP
bbefore microwave	KVPPPPPP
bbefore more	XKOPOPPP
bbefore mugful	UKPPPPPP
bbefore multigrain	OTPPNPPP
bbefore my	TLPPPPPP
bbefore nana	LTPPPPPP
bbefore nest	XJOPOPPP
bbefore nip	UKPPPPPP
bbefore no	MSPPPPPP
bbefore nonfat	LWPPNOPP
bbefore nutty	WKPPOPPP
bbefore oat	OMWPNPPP
bbefore old	VJPPPPPP
bbefore papad	PLTPPPPP
bbefore pastel	UKPPPPPP
bbefore peach	NZHPPPPP
bbefore pepper	YKLPPPPP
bbefore perfectly	UMPPOPPP
bbefore pickle	PVJPPPPP
bbefore pillowy	WKPPOPPP
bbefore pistachio	NUMPPPPP
bbefore plain	JRUPPPPP
bbefore pod	XHPPPPPP
bbefore point	ULPPPPPP
bbefore pork	OROPOPPP
bbefore ramekin	UKPPPPPP
bbefore rasher	WJPPPPPP
bbefore raw	MTOPPPPP
bbefore ready	LVPPOPPP
bbefore red	IYNPPPPP
bbefore regular	PWOPPJPP
bbefore rice	PPRPOPPP
bbefore rich	TMPPPPPP
bbefore ripe	XMLPPPPP
bbefore roasted	LXNPOPPP
bbefore roll	UJQPOPPP
bbefore saffron	UKPPPPPP
bbefore salted	LWOPOPPP
bbefore sauerkraut	MTOPPPPP
bbefore savory	VJPPPPPP
bbefore schmear	UKPPPPPP
bbefore second	WKPPOPPP
bbefore seed	TLPPPPPP
bbefore serving	OMPPPUPP
bbefore sesame	OLVPPPPP
bbefore shatteringly	TMPPPPPP
bbefore silky	WJPPPPPP
bbefore size	KVPPPPPP
bbefore sizzling	UKPPPPPP
bbefore sliced	KXNPPPPP
bbefore smoky	WJOPPPPP
bbefore soaked	MVOPOPPP
bbefore sour	M[JOOPPP
bbefore spray	TLPPPPPP
bbefore steamed	KWOPPPPP
bbefore steaming	WIPPPPPP
bbefore sticky	WIPPPPPP
bbefore stuffed	MTOPPPPP
bbefore sun	TMPPPPPP
bbefore sweetened	LUPPPPPP
bbefore t	YHPPPPPP
bbefore tangy	WKOPPPPP
bbefore tart	UMPPOPPP
bbefore taste	WIPPPPPP
bbefore tea	NQQPPPPP
bbefore tender	XLNPOPPP
bbefore teriyaki	PWJPPPPP
bbefore thick	RTOPPLPP
bbefore thin	RVMPOLPP
bbefore ting	KVOPPPPP
bbefore toasted	JVPPPPPP
bbefore tomato	VLOPPPPP
bbefore tortilla	PLUPPPPP
bbefore unsweetened	LSSPOPPP
bbefore velvety	TMPPPPPP
bbefore vinaigrette	PMSPPPPP
bbefore wafer	MYLPOPPP
bbefore walnut	OTNPPPPP
bbefore warm	XJOPPPPP
bbefore whey	OMVPPPPP
bbefore whipped	PNTOPPPP
bbefore white	NNYOMPPP
bbefore whole	OVQPOLPP
bbefore wholemeal	NPUPOPPP
bbefore wholesome	VJPPPPPP
bbefore youtiao	PULPPPPP
bname #0.000.5	OOOOL[OO
bname #0.002	VOOPOPOP
bname #0.02	NNOON[OO
bname #01	MNOOPRUO
bname #01size	POOPNPUP
bname #02	ONOOOSTO
bname #02size	PPOPMOWP
bname #03	ONOOPRTO
bname #04	NMPOUORO
bname #05	NNMOVQSN
bname #exactg	MNNOORVP
bname #exactml	NOOPOVQN
bname #unitbottle	OOPPOWLO
bname #unitplate	PPPPPNQR
bname #unitpump	PPWPPLNP
bname #unitscoop	PPPPPTLP
bname #unitshot	PPVPPQIP
bname #unitspoon	PPPPPNRP
bname #unitteaspoon	POPPOOTO
bname #w0a	OOOPMOYN
bname #w0half	POPOQUTI
bname #w0shared	OOOPNNI^
bname #w0split	PPTPNKKY
bname #w1	PPOOQPQP
bname #w1size	PPOPNTQP
bname #w2a	OOOPNUPO
bname #x1	OOOPMPVP
bname #x2	ONOOMOYO
bname #x3	OOOPMPVP
bname 1%	OOLPWPPP
bname 10%	OPTPLPPP
bname 2%	MSJPWPPP
bname a	POOOSROO
bname abalone	PIQPWPPP
bname absolute	SPPPMPPP
bname across	TPPPLPPP
bname added	MONOWPPP
bname aexactoz	OOPPOTPP
bname after	XRMPIPPP
bname again	TPPPMPPP
bname aioli	PVMPLPPP
bname air	LVOPNPPP
bname ajitama	PLTPPPPP
bname aka	YNNPJPPP
bname all	JOWPRPPP
bname almond	OLTPSPPP
bname amul	MUPPOPPP
bname animal	LOSPRPPP
bname anna	VPOPLPPP
bname any	JPNPXPPP
bname apple	ROLPSPPP
bname applesauce	PVMPNPPP
bname as	TPOPMPPP
bname asize	OOOOMSUO
bname asparagus	PSPPMPPP
bname at	UOTPIPOP
bname ate	UPOPLPPP
bname atta	PJUPRPPP
bname aunithandful	NPPPONVO
bname aunitpot	LPPPOVOP
bname aunitside	TPPPPLPP
bname aunitspoon	WOPPPLOP
bname aussy	UPLPNPPP
bname avocado	QQHPWPPP
bname bacon	QPNPSPPP
bname bagel	PINPYPPP
bname bagged	LWOPOPPP
bname baguette	OKKP[PPP
bname bake	KOONZPPP
bname ball	OOOPVNNP
bname bamboo	PUJPRPPP
bname bangkit	MOOPUPPP
bname bar	LOOP]OJP
bname barista	KPUPPPPP
bname base	YPKPMPPP
bname batter	VPMPMPPP
bname bean	PRNPQPPP
bname bed	UPOPOPNP
bname beef	PKRPTPPP
bname before	VPPPKPPP
bname begedil	PTOPNPPP
bname bernaise	OVNPLPPP
bname berry	QUMPNPPP
bname beverage	NPOPTPPP
bname bhaat	PVNPLPPP
bname biscuit	MNOPVPPP
bname bit	TOOPLSNP
bname bitter	PKTPRPPP
bname blackcurrant	PLPPUPPP
bname blanched	OPSPNPPP
bname blanket	MONPWPPP
bname bluberry	OVLPOPPP
bname blue	OMTPPPPP
bname blueberry	OQTPLPPP
bname boil	KPPPUPPP
bname boiled	PURPIPPP
bname boiling	LOVPPPPP
bname bok	PXKPMPPP
bname bottled	PPKPVPPP
bname bowl	PMMO^MMO
bname box	PPOPZOIP
bname bread	TNLPTPPP
bname breakfast	JLOP[PPP
bname brewed	VPMPNPPP
bname brick	TOOPOPPP
bname brickfield	UPOPLPPP
bname brine	LOXPMPPP
bname brioch	OKQPUPPP
bname brisket	PNWPKPPP
bname broccoli	PTOPNPPP
bname broken	LSTPMPPP
bname browny	OLOPVPPP
bname bry	WKPPNPPP
bname buckwheat	PNTPNPPP
bname built	UPOPMPPP
bname bulgogi	OQUPKPPP
bname burger	OPMPUPPP
bname burgerking	MOOPVPPP
bname burrito	PLOPUPPP
bname butter	OUKOTPPP
bname buttered	MVNPOPPP
bname buttermilk	PUPPLPPP
bname butternut	PKTPRPPP
bname cacik	NVOPMPPP
bname cake	QLLPXPPP
bname calcium	NOLPWPPP
bname candy	SNMPRPPP
bname caramel	OMVPOPPP
bname carnita	PMWPMPPP
bname carrot	PUJPRPPP
bname casserole	PJMPYPPP
bname cheese	NOKO[OOO
bname chef	TONPOPPP
bname chia	PTOPLPPP
bname chicken	OJUOUOOO
bname chinese	QSLPPPPP
bname chip	ORMOTOOP
bname chipotle	KNSPUPPP
bname choi	NUNPOPPP
bname chow	ONNPUPPP
bname chundo	OUNPOPPP
bname chunk	VPOPPNNP
bname chunky	OPUPLPPP
bname citrus	PPMPTPPP
bname clementine	VOMPNPPP
bname clotted	PWNPLPPP
bname club	KOPPWPPP
bname coated	ROKPUPPP
bname cob	MNOPWPPP
bname cocoa	PNUPMPPP
bname cola	PMSPQPPP
bname combo	IOOPYPPP
bname cone	MOMPWPPP
bname congee	PJNPXPPP
bname consomme	NXLPOPPP
bname cook	NPNPTPPP
bname cooking	PMMPWPPP
bname cooky	OPMPUPPP
bname cool	SSMPNPPP
bname cornbread	PVQPJPPP
bname corned	PKWPNPPP
bname corner	VPOPNNOP
bname courgetti	PVMPMPPP
bname crab	PKQPVPPP
bname cracked	TPPPMPPP
bname cream	ORNOSOOP
bname creamer	PNOPTPPP
bname creaming	LPUPPPPP
bname creamy	MNUPPPPP
bname creme	NPNPUPPP
bname crinkle	NUNPOPPP
bname crisp	QTLOSOOO
bname crispy	OKNPYPPP
bname crumble	ONNPVPPP
bname crumbled	TNSPKPPP
bname crunch	MOOPUPPP
bname crunchy	NVPPLPPP
bname crushed	OTRPKPPP
bname cup	OOOP[MLO
bname curry	OMSPRPPP
bname curtido	LWNPPPPP
bname custard	NMYPMPPP
bname dai	WONPLPPP
bname dairy	ONNPVPPP
bname dal	RVMPLPPP
bname darjeeling	MUOPNPPP
bname dark	OPLPWOPP
bname date	TPLPQPPP
bname dauphinoise	PUNPMPPP
bname decaf	ONOOXOOO
bname demi	OKSPSPPP
bname deseeded	OPTPNPPP
bname didnt	WLPPNPPP
bname diluted	TPQPKPPP
bname dip	QLOPVPPP
bname dog	JPPPWPPP
bname done	SPPPNPPP
bname drank	TMPPOPPP
bname dressed	WSJPMPPP
bname dressing	RLNKYPPP
bname dried	ONQPSPPP
bname drink	DPPP]PPP
bname drop	OPPPUONP
bname dry	OPWPLPPP
bname duck	PITPTPPP
bname dumpling	PPOPRPPP
bname during	TPPPMPPP
bname edamame	PVJPPPPP
bname edition	JPPPVPPP
bname eel	NPTPOPPP
bname egg	NOOOVOOO
bname eggplant	POSPOPPP
bname energy	LPOOPP\\J
bname enrobed	XNOPKPPP
bname everything	JRRPRPPP
bname extra	VLMOROPP
bname ezme	NUOPNPPP
bname falafel	OKWPPPPP
bname fastfood	OPJPWPPP
bname fat	PMLOYOOP
bname figure	TMPOROOO
bname fillet	NPTPTMMP
bname filling	LOOPWPPP
bname finely	MPUPNPPP
bname finger	NORPWOMO
bname firm	OOUPNPPP
bname fishball	PTOPMPPP
bname flaked	PUNPMPPP
bname flavored	FMMPaPPP
bname food	IPPPXPPP
bname for	TPOPNPPP
bname frappuccino	OLOPVPPP
bname fresh	NONPWPPP
bname freshly	YPLPLPPP
bname fried	OSMPRPPP
bname frite	NWMPMPPP
bname frittata	PJPPVPPP
bname frm	VNMPNPPP
bname from	ROQPOPPP
bname frozen	TOLPRPPP
bname fruit	OPKPWPPP
bname fruitcake	PKPPUPPP
bname fukujinzuke	KVOPPPPP
bname gao	KPUPPPPP
bname garden	LQRPRPPP
bname genmai	PUNPLPPP
bname georgia	UOMPOPPP
bname geotjeori	PSMPPPPP
bname ghee	PXKPMPPP
bname gim	PVNPLPPP
bname glutenfree	OPLPUPPP
bname go	NOOPUPPP
bname goat	PNNPUPPP
bname gobi	PULPOPPP
bname gomen	LVOPNPPP
bname goreng	NNOPVPPP
bname graham	PKQPUPPP
bname grass	PSJPSPPP
bname grated	PULPOPPP
bname greek	PTPPMPPP
bname gremolata	MUNPPPPP
bname grilled	QNTPMPPP
bname guava	PMMPWPPP
bname gula	OKVPQPPP
bname had	UPPPLPPP
bname halfsugar	NMXPMPPP
bname halved	PPUPLPPP
bname ham	PMMPWPPP
bname hand	LNTPSPPP
bname handful	OPOPKTSP
bname hangover	TPPPLPPP
bname harissa	PMTPPPPP
bname has	VONPNPPP
bname hawaiian	PMPPTPPP
bname hazelnut	PPVPKPPP
bname heaped	VPPPNPMP
bname high	LPOOYOPO
bname hijiki	PVOPKPPP
bname home	QTPPLPPP
bname homemade	VOJPRPPP
bname honey	OROPQPPP
bname honeycomb	PRKPSPPP
bname horseback	MPPPTPPP
bname horseradish	NTQPNPPP
bname hot	MTNPRPPP
bname hotdog	PLPPUPPP
bname hulled	OPUPLPPP
bname icecream	OVQPLPPP
bname icing	QLWPMPPP
bname ie	UNOPNPPP
bname inc	TOOPNPPP
bname inch	MPPPTPPP
bname incl	WOOPLPPP
bname individual	LPOPUPPP
bname ingredient	VOLPOPPP
bname instant	QNMPVPOP
bname into	VPPPKPPP
bname item	TPNPOSLP
bname its	VONPMPPP
bname jacket	PJOPXPPP
bname jalebi	PTPPLPPP
bname jelly	QINPYPPP
bname juice	NHRPYPPP
bname just	VPMPMPPP
bname kala	POUPLPPP
bname kale	PQTPKPPP
bname kanten	MNWPOPPP
bname kat	VOLPOPPP
bname kaya	PQTPKPPP
bname kenduri	VNOPNPPP
bname kesar	OOVPLPPP
bname key	OOTPNPPP
bname khichdi	PLOPUPPP
bname kid	LPPPUPPP
bname kinako	OVNPMPPP
bname kingfish	OOSPOPPP
bname kinpira	PVOPKPPP
bname kitkat	PLNPVPPP
bname kraut	NMVPPPPP
bname kuah	PVKPOPPP
bname l	UOOPLMSP
bname large	NQRPLSQQ
bname lasagna	PJOPWPPP
bname lassi	PSPPMPPP
bname lavosh	OVNPNPPP
bname layer	VOLPOPPP
bname layered	VPNPLPPP
bname leaf	NSQPRONP
bname leek	PISPTPPP
bname leftover	UOMPOPPP
bname leg	JOSPUPPP
bname less	KPXPMPPP
bname lettuce	PRLPSPPP
bname level	MPYPLPNP
bname light	LRMPVPPP
bname lime	OUJPRPPP
bname little	SNOPPQOP
bname loaded	TOQPLPPP
bname lol	SPPPMPPP
bname lowsalt	OPJPXPPP
bname lowsugar	LOVPPPPP
bname lox	OYLPMPPP
bname m	SONPQPPP
bname mac	OYLPLPPP
bname mackerel	PPSPMPPP
bname made	TPOPNPPP
bname mango	OMUPPPPP
bname march	MPPPTPPP
bname margarine	PLMPXPPP
bname margherita	PNMPUPPP
bname marmalade	NTRPKPPP
bname marmite	PVNPLPPP
bname marshmallow	OPTPMPPP
bname martini	PMOPUPPP
bname masala	NKTPSPPP
bname mash	PVJPQPPP
bname mashed	PQTPLPPP
bname mata	OTQPLPPP
bname matcha	PKWPOPPP
bname mate	JPPPVPPP
bname mcdonald	HOOPZPPP
bname meal	HPOPZPPP
bname meat	MMIP^OPP
bname mei	VOOPMPPP
bname mexican	NQNPSPPP
bname mike	OPTPMPPP
bname milk	NSNOUOOO
bname milo	OUOPMPPP
bname minus	SPPPNPPP
bname mix	PNOPUPOP
bname mixed	OHUPTPPP
bname mochi	RNLPTPPP
bname momo	SMSPMPPP
bname moong	OSSPKPPP
bname moriawase	LOOPVPPP
bname muffin	SKNPTPPP
bname mulberry	TNNPPPPP
bname muscat	NOVPLPPP
bname mushroom	OLQPVPPP
bname mutton	PMVPNPPP
bname myoga	MTPPOPPP
bname nacho	PLVPNPPP
bname nasi	PRQPNPPP
bname nduja	PLQPSPPP
bname neat	OPTPMPPP
bname neep	OVMPMPPP
bname no	MNQOYOOO
bname non	POMPUPPP
bname nondairy	OMJPZPPP
bname noodle	QISOUPPP
bname nut	OHNP\\PPP
bname oat	OQNOTOOP
bname oatmeal	PJOPXPPP
bname octopus	NOUPNPPP
bname off	VPPPJPPP
bname okra	PRSPKPPP
bname only	ZONPIPPP
bname open	WPOPJPPP
bname oreo	OLXPMPPP
bname original	OONPTPPP
bname orzo	PKNPWPPP
bname other	KQNPVPPP
bname out	TPOPMPPP
bname oyster	PVPPKPPP
bname pan	KORPTPPP
bname pancake	SKNPTPPP
bname pandan	ONVPNPPP
bname papad	PVOPKPPP
bname parsnip	PSMPPPPP
bname partially	NPPPSPPP
bname pasta	QJOPWPPP
bname pastry	PNNPUPPP
bname patty	TOIPTPPP
bname pav	OKOPWPPP
bname peach	OMUPPPPP
bname peanut	OQSPOPPP
bname peda	POWPKPPP
bname peel	IPSPUPPP
bname pepsi	PTPPLPPP
bname perinaise	MVOPNPPP
bname pesto	POMPUPPP
bname petit	PVPPKPPP
bname pickled	OSNPPPPP
bname pico	PTMPNPPP
bname pie	NNQPTPPP
bname piped	TPPPMPPP
bname pita	OONPTPPP
bname pizza	OMOPVPPP
bname plain	UPOPMPPP
bname plant	PMMPWPPP
bname plate	QPOP\\NHO
bname platter	LPOPVPPP
bname pod	JPPPVPPP
bname poke	PONPTPPP
bname pomegranate	PVLPNPPP
bname pomfret	POTPMPPP
bname poppy	OPNPTPPP
bname pork	OKVPRPPP
bname pot	OOPPXOKO
bname potato	OKROVOOP
bname pouch	OPPPWPKP
bname pounded	TTKPMPPP
bname powdered	SLMPUPPP
bname pre	MPLPWPPP
bname president	MPPPSPPP
bname promite	PUOPMPPP
bname prosciutto	POUPLPPP
bname protein	LPMPXPPP
bname provolone	PLQPSPPP
bname puerto	OONPUPPP
bname pulled	TLSPMPPP
bname pure	VNOPMPPP
bname purple	PXLPMPPP
bname quartered	PPSPMPPP
bname quartersugar	NPWPKPPP
bname ragu	PJSPRPPP
bname ramen	NKQPVPPP
bname ranch	PUJPRPPP
bname rao	PTNPNPPP
bname real	WMOPNPPP
bname reduced	TPPPMPPP
bname regular	MOVPIRSP
bname rendang	PSSPJPPP
bname restaurant	RPIPUPPP
bname rib	OLUPPPPP
bname rice	OYLONOOP
bname rigatoni	PLOPUPPP
bname ring	OPPPUNNP
bname rinsed	NPVPLPPP
bname ripe	NPSPPPPP
bname risotto	PKNPWPPP
bname roll	KNQPWPPP
bname romaine	WMQPKPPP
bname rose	PLVPNPPP
bname rutabaga	PTMPPPPP
bname s	VMPPNPPP
bname saffron	VPMPMPPP
bname salad	POMPUPPP
bname saltine	PSNPOPPP
bname salty	MSTPMPPP
bname sandwich	QJOOYOOO
bname sauce	QPNMUPPP
bname sauerkraut	NWNPNPPP
bname sausage	OQNPRPPP
bname sauteed	RVJPOPPP
bname scooped	SNVPJPPP
bname scrambled	MPPPTPPP
bname seasoning	OMOPTPPP
bname separately	UPPPKPPP
bname serunding	PVNPLPPP
bname set	KOOPXPPP
bname shaped	NOOPTPPP
bname shelled	OPUPLPPP
bname shihlin	VNPPLPPP
bname shot	OPOPWMOP
bname shredded	PSSPKPPP
bname silken	OMVPNPPP
bname simmered	YONPKPPP
bname sixinch	OPOPNNVP
bname skewer	UPPPNPOP
bname skillet	NONPUPPP
bname skin	IOTPUPPP
bname skinless	LOPUQPPP
bname skinon	PPIRUPPP
bname sliced	RQTPJPPP
bname slimfast	PRLPRPPP
bname slow	XNNPMPPP
bname small	OQOOJRUO
bname smashed	PUPPKPPP
bname smoothy	PMNPWPPP
bname soaked	QOUPKPPP
bname sofrito	ONUPOPPP
bname soft	RIWPNPPP
bname some	VMPPNPPP
bname somen	PLUPOPPP
bname someone	TPOPMPPP
bname soup	UHRQRPOP
bname sourdough	OVNPMPPP
bname spear	OPPPTPMP
bname special	KPNPWPPP
bname spicy	NOUPPPPP
bname spinach	ONQPTOPP
bname splash	PPPPKWOP
bname sponge	OOVPLPPP
bname spread	ONOPUPPP
bname steeped	VPNPMPPP
bname stewed	MRNPTPPP
bname still	XPMPMPPP
bname stir	UPPPKPPP
bname strawberry	OKTPQPPP
bname strip	TPNPRMOP
bname stuffed	ULMPSPPP
bname style	LPPPTPPP
bname submarine	OOMPUPPP
bname sugar	OSOOQPPP
bname sugarfree	JQSPRPPP
bname summer	RRRPKPPP
bname sunday	TPNPNPPP
bname sundried	PLRPRPPP
bname super	NVNPNPPP
bname sweetened	QOKPVPPP
bname tabouli	PUNPMPPP
bname tagliatelle	PJPPVPPP
bname tajin	OVOPMPPP
bname tall	NPOPMQUP
bname tandoori	NNUPPPPP
bname tasty	PWOPLPPP
bname teh	PTOPMPPP
bname tempeh	PMUPOPPP
bname that	XPLPMPPP
bname thick	TPMPTNNP
bname thickened	UPPPLPPP
bname thin	NORPVOMP
bname threeinone	MPOPTPPP
bname tiny	UPOPMOQP
bname to	UPOPMPPP
bname toast	NSNPSPPP
bname toasted	QMUPLPPP
bname toasty	ONOPTPPP
bname toffee	PNUPNPPP
bname tomato	QJOOXOPP
bname tonic	OJQPWPPP
bname topping	JNPPYPPP
bname torn	NPXPJPPP
bname triangle	ONNPUPPP
bname trimmed	OPUPMPPP
bname turmeric	PNVPLPPP
bname type	IPOPXPPP
bname udon	PJOPWPPP
bname ulam	PVOPKPPP
bname ume	POUPLPPP
bname uncooked	MPWPMPPP
bname under	SPPPNPPP
bname up	MOMPWPPP
bname usual	VONPNPPP
bname vanilla	KPSPSPPP
bname vegan	POKPVPPP
bname vegetable	RKMPXOPP
bname vegetarian	QSJPSPPP
bname vermicelli	PJPPVPPP
bname vinaigrette	PTPPLPPP
bname vine	PPTPMPPP
bname vinegar	PMNPVPPP
bname waffle	SINPVPPP
bname was	VPPPJPPP
bname watermelon	PPSPNPPP
bname wfh	SOOPOPPP
bname wheat	MOOPVPPP
bname which	VPOPMPPP
bname while	UPPPLPPP
bname whipped	LSMOUPPP
bname white	MOOOXOOO
bname whole	OQPOTMQO
bname wife	MOPPUOPP
bname wiv	UNOPNPPP
bname wrap	PMMPWPPP
bname wth	UOOPMPPP
bname yoajung	UOPPLPPP
bname yogurt	ORNPSPPP
bname zero	PPKPTPPP
bname zi	UMNPOPPP
bname \u5634\u8fb9\u8089	PUNPMPPP
bname \u62cc\u996d	PUPPKPPP
bname \u70eb\u9752\u83dc	PTMPOPPP
bname \u8d70	UOOPMPPP
bname \u8d70\u8471	LOOWNPPP
bname \u91cc	XONPLPPP
bname \u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
bname \u98df\u5497	UOOPMPPP
bpart #01	NPOOORQR
bpart #02	OONOVQKR
bpart #exactg	QPOPOMSR
bpart #exactml	OPOPOQQR
bpart #unitbowl	PPPPPNKX
bpart #unitcan	PPPPPOVM
bpart #unitcup	OPOPPSRM
bpart #unitpiece	OPPPPMKZ
bpart #unitpump	PPNPPVMP
bpart #unitscoop	PPOPPNVM
bpart #w1	ZOOPNMNO
bpart a	VOOOOOOP
bpart almond	PKUPQPPP
bpart ambra	OPTPMPPP
bpart anchovy	OOTPNPPP
bpart artichoke	OOVPLPPP
bpart at	VPMPOPPP
bpart bacon	PLVPOPPP
bpart baguette	PRUPIPPP
bpart baked	YPJPNPPP
bpart balsamic	PMXPLPPP
bpart bamboo	MOZPLPPP
bpart barista	LPTPPPPP
bpart batter	UNLPRPPP
bpart been	KPVPOPPP
bpart between	XPOPIPPP
bpart bhaat	PMUPNPPP
bpart big	LPQPNNUQ
bpart bit	NPOPWPOO
bpart bitter	PPTPLPPP
bpart black	PLWPOPPP
bpart blanket	OPNPSPPP
bpart bok	PLUPPPPP
bpart bowl	OPMPXONO
bpart braised	SMOPQPPP
bpart bread	OSIPVPPP
bpart broccoli	PMTPPPPP
bpart broth	OLNPWPPP
bpart brown	NOSORPPP
bpart bun	POPLUPPP
bpart burdock	NOWPLPPP
bpart butter	OPTOOPPP
bpart caramel	PRKPSPPP
bpart carrot	PMUPNPPP
bpart celery	PMWPMPPP
bpart chaa	PSMPPPPP
bpart cheddar	PPTPMPPP
bpart cheese	ORSOOOOO
bpart cherry	PPKPVPPP
bpart chicken	PNMPVPPP
bpart chili	PMRPRPPP
bpart chinese	OLUPPPPP
bpart chipotle	PKXONPPP
bpart chocolate	POMPVPPP
bpart chutney	PNUPMPPP
bpart clove	OPUPLPPP
bpart coated	UPMPOPPP
bpart coconut	PMVPNPPP
bpart coffee	ONVPMPPP
bpart cooky	ORMPRPPP
bpart cottage	PLTPPPPP
bpart crazy	MOWPNPPP
bpart cream	OPSPNPPP
bpart crispy	MNXPNPPP
bpart custard	PSIPTPPP
bpart dal	PMRPRPPP
bpart dashi	LOVPPPPP
bpart day	JPVPPPPP
bpart didnt	TPMPNPPP
bpart dough	NPNPUPPP
bpart dressing	RPIPUPPP
bpart dried	OMWPMPPP
bpart edamame	PPSPNPPP
bpart egg	ONTPPPPP
bpart energy	PPOPPRIV
bpart enoki	POTPMPPP
bpart extra	TQMPOPPP
bpart fat	OPLPUPPP
bpart filling	YOOPJPPP
bpart fish	RSLPOPPP
bpart fishcake	PNVPMPPP
bpart flake	PPMPSPPP
bpart flavored	[PHPNPPP
bpart fried	TMPORPPP
bpart fritter	OPLPUPPP
bpart frozen	NONPVPPP
bpart garlic	PNRPQPPP
bpart ginger	PNSPOPPP
bpart gizzard	OPVPLPPP
bpart goji	PPUPKPPP
bpart granola	PNUPMPPP
bpart grape	PMVPMPPP
bpart grated	NKYPOPPP
bpart gravy	PNMPVPPP
bpart green	ONUOPOOO
bpart guacamole	PRSPKPPP
bpart ham	PPTPMPPP
bpart honey	OQVPJPPP
bpart hot	JMZOPPPP
bpart ice	OMMPWPPP
bpart icecream	OPKPWPPP
bpart iced	NQXQIPPP
bpart icing	PPMPSPPP
bpart inside	YOOPJPPP
bpart intestine	OPVPKPPP
bpart into	GPPPZPPP
bpart jackson	TOMPPPPP
bpart juice	UPKPQPPP
bpart kamaboko	NNUPNPPP
bpart kind	XPOPIPPP
bpart kraut	POTPNPPP
bpart large	PPNPNOPV
bpart latte	PUIPSPPP
bpart layer	VPOPKPPP
bpart leftover	UPKPPPPP
bpart lettuce	ONYPJPPP
bpart light	OPSPOPPP
bpart liqueur	PPMPSPPP
bpart long	NNVPOPPP
bpart lou	PPMPSPPP
bpart lowsugar	OPKPVPPP
bpart m	VOQPJPPP
bpart masala	ORLPTPPP
bpart merah	PPMPTPPP
bpart mexican	PSMPPPPP
bpart mini	POUPMOQP
bpart mint	OOVPLPPP
bpart minus	VPNPMPPP
bpart mix	KPOPVPPP
bpart mixed	VPMPNPPP
bpart mustard	PNTPNPPP
bpart new	PKUPPPPP
bpart no	^OMPGPPP
bpart nori	PNWPKPPP
bpart noryangjin	VPKPOPPP
bpart nt	TOMPOPPP
bpart oil	OPOPSPPP
bpart old	JPSPTPPP
bpart olive	PMVPMPPP
bpart onion	ONUPNPPP
bpart only	HPOPZPPP
bpart orange	PLTPQPPP
bpart parmesan	PNUPMPPP
bpart paste	NPMPVPPP
bpart patty	RPJPTPPP
bpart pea	OPPPRPPP
bpart pepper	OLSPSPPP
bpart perilla	NOUPMPPP
bpart pesto	POVPLPPP
bpart pickle	POUPLPPP
bpart pickled	MI[POPPP
bpart pico	PNVPMPPP
bpart pie	PPKPVPPP
bpart pig	NOUPNPPP
bpart pineapple	PL[PIPPP
bpart pita	PNWPKPPP
bpart pork	POLPUPPP
bpart powder	OPMPUPPP
bpart purple	MNVPOPPP
bpart quinoa	PMVPMPPP
bpart ragu	PPLPTPPP
bpart red	NNUPPPPP
bpart regular	OPTPONNR
bpart remoulade	MOWPMPPP
bpart removed	LPPPTPPP
bpart ribbon	NPMPVPPP
bpart rice	OSMORPPP
bpart rm	TPNPOPPP
bpart roasted	NLSPSPPP
bpart roll	OPJPXPPP
bpart rolled	UONPOPPP
bpart rutabaga	OOVPLPPP
bpart sage	OOVPLPPP
bpart sago	OPVPKPPP
bpart salad	PKQPUPPP
bpart salt	OOLPWPPP
bpart salted	MMUPRPPP
bpart salty	OPLPUPPP
bpart sambal	PMUPMPPP
bpart sauce	QOJPVPPP
bpart sauerkraut	OMWPOPPP
bpart scallion	PMVPMPPP
bpart seed	OOHPZPPP
bpart sesame	PPMPTPPP
bpart sev	PNWPLPPP
bpart shank	PPLPTPPP
bpart shot	PPOPTONP
bpart shredded	NMUPQPPP
bpart shrimp	OOVPLPPP
bpart side	WRNPPLOO
bpart simmered	WPNPLPPP
bpart sixinch	NPOPOOVO
bpart skinless	OPMWNPPP
bpart slice	PPOPXLNP
bpart slow	VNOPNPPP
bpart small	NNPPPNMX
bpart soaked	VPMPNPPP
bpart soup	TNJPTPPP
bpart sour	ONSNRPPP
bpart spinach	ONXPLPPP
bpart steamed	NMXPOPPP
bpart sticky	PTLPPPPP
bpart strawberry	PLZPKPPP
bpart strip	OPOPUPNP
bpart stuffing	SPTPIPPP
bpart sushi	PNVPLPPP
bpart sweet	MKWOSPPO
bpart sweetened	UPKPPPPP
bpart syrup	PPKPVPPP
bpart tamago	OPUPMPPP
bpart tartare	NOVPNPPP
bpart tau	PNTPOPPP
bpart temperature	MPPPSPPP
bpart thai	NOTPOPPP
bpart thick	MP\\PKMOO
bpart thin	NOXPONOO
bpart toasted	NNTPQPPP
bpart topped	VOMPOPPP
bpart tteok	PNWPLPPP
bpart tzatziki	PNTPNPPP
bpart vegetable	PQTPLPPP
bpart vermicelli	POVPKPPP
bpart vibe	MPLPWPPP
bpart vinaigrette	PPKPUPPP
bpart washed	LPUPPPPP
bpart weight	TPOPMPPP
bpart wheat	OOTPNPPP
bpart whipped	ONWONPPP
bpart white	OLSPSPPP
bpart whiz	OPTPNPPP
bpart whole	OLVPKRSO
bpart wine	OOLPVPPP
bpart without	VPNPNPPP
bpart wonton	PPLPTPPP
bpart y	VPLPNPPP
bpart \u5206	OOLPVPPP
bpart \u5473	MPLPXPPP
bpart \u8150\u76ae	OPTPMPPP
bpart \u9985	VONPMPPP
bpart \ub9db	NPMPUPPP
btalk #0.003	UOPPPOPO
btalk #000	UOOPOOOO
btalk #01	XOOOOONP
btalk #02	XNPOOMOP
btalk #03	ZNOONLOP
btalk #04	]LPONKPO
btalk #05	[LONMNNS
btalk #exactg	NOPPPTMS
btalk #exactkg	VPPPPNNO
btalk #unitbasket	VPPPPMNP
btalk #w0quarter	WPOPPLOO
btalk #w0shared	KPPPPXMP
btalk #w0split	KPPPPVMS
btalk #w0three	RPOPPNVK
btalk #w0two	NPPPPPTN
btalk #w2	VLNNOVON
btalk #w2size	MOOOPRTP
btalk #w5	YMOOOQNO
btalk a	TNOOOQQO
btalk added	KPOXNPPP
btalk almond	LVNPPPPP
btalk anchovy	NPNUPPPP
btalk apple	UPNOPPPP
btalk arugula	LQTPPPPP
btalk aunitbit	UPPPPOMP
btalk aunitbox	VPPPPPKP
btalk aunitcup	KOPOPSSR
btalk aunitfootlong	NWPPPKPP
btalk aunitpinch	YPPPPHPP
btalk aunitside	UPPPPNON
btalk aunitslice	HOOOPWUO
btalk aunitsquare	LPPPPSRP
btalk aunitstick	VPPPPMOO
btalk bacon	RRKSOPPP
btalk bag	SPPPPQMP
btalk bagel	QTMOPPPP
btalk baked	NUNPOPPP
btalk banana	TQMPOPPP
btalk bar	YNOPMOOP
btalk basil	OMVOPPPP
btalk bean	VIQPOPPP
btalk big	UKOPPNTP
btalk biryani	UKPPPPPP
btalk biscoff	LPTPPPPP
btalk bowl	RNOOMUQO
btalk bread	VMRPLPPP
btalk breadcrumb	OMUPOPPP
btalk brioch	NXKPPPPP
btalk brussel	TMOPPPPP
btalk bry	LSRPPPPP
btalk bun	MPOZLPPP
btalk burger	VKPPPPPP
btalk burrito	UKPPPPPP
btalk butter	UOMTMPOP
btalk cabbage	TGUPPPPP
btalk cake	VPMONPPP
btalk candy	RNTPMPPP
btalk caramel	XHPPPPPP
btalk casserole	KRSPPPPP
btalk chai	LXMPPPPP
btalk cheese	QOQULOOO
btalk cherry	TQLPPPPP
btalk cheshire	SMPPPPPP
btalk chicken	NUTPKOPP
btalk chili	TOMSNPPP
btalk cilantro	LQLWPPPP
btalk cinnamon	TKRPPPPP
btalk coconut	RITROPPP
btalk coffee	URLNPPPP
btalk cold	VNMQOPPP
btalk condensed	OMVPPPPP
btalk cooky	VPONNPPP
btalk cottage	MUOPOPPP
btalk crepe	LQVONPPP
btalk crisp	VNPONPOP
btalk crust	JPPXOPPP
btalk dal	LRRPPPPP
btalk date	RNQPPPPP
btalk degree	SPOPNPPP
btalk diced	MTPPPPPP
btalk diet	VJROOPPP
btalk dip	TONPNPPP
btalk dressing	LOUSMPPP
btalk drink	TPPPMPPP
btalk dry	NXKPOPPP
btalk dumpling	QLPSPPPP
btalk edamame	MVNPPPPP
btalk egg	VNOPNOPP
btalk eggnog	JVPPPPPP
btalk energy	RMOOOOOT
btalk english	ONUPOPPP
btalk espresso	RRMPPPPP
btalk extra	WOLPOPPP
btalk fat	PNOUMPPP
btalk figure	WROONOOO
btalk fish	UOMPPPPP
btalk free	VLOOOPPP
btalk frijole	KPVPPPPP
btalk fruit	YKONOPPP
btalk garlic	VHUOPPPP
btalk ghee	OKVQPPPP
btalk gingerbread	KVPPPPPP
btalk grated	OOUPNPPP
btalk greek	JTSPPPPP
btalk green	WPKPNPPP
btalk grilled	I[MPOPPP
btalk ham	QJUQPPPP
btalk handful	NPPPPSPP
btalk hashbrown	RQNNPPPP
btalk hollandaise	LNWOPPPP
btalk hot	ZMNOMPPP
btalk hummus	LSQPPPPP
btalk iced	JTRPPPPP
btalk instant	LVPPOPPP
btalk into	SPNPOPPP
btalk item	JPPPPVPP
btalk jalapeno	MOPUPPPP
btalk jam	YOMLOPPP
btalk jo	VLOPOPPP
btalk juice	VLMROPPP
btalk kcal	XNOLOPPP
btalk kimchi	VLNPPPPP
btalk lane	WOMONPPP
btalk lard	KRQRPPPP
btalk large	LPOPPNWP
btalk leaf	VROPMNNP
btalk leek	LSQPPPPP
btalk lemon	ZJNOPPPP
btalk lemonade	SKSPPPPP
btalk lentil	LTPPPPPP
btalk lettuce	OKWPPPPP
btalk life	SNOPPPPP
btalk light	YJOPNPPP
btalk lime	VIRPPPPP
btalk little	WPPPPLNP
btalk mango	NVMPOPPP
btalk margarita	VLPPOPPP
btalk marinara	OULPOPPP
btalk mash	LOVPPPPP
btalk meal	YPOPIPPP
btalk milk	ULTPLPPP
btalk min	XNNONPPP
btalk minced	LPUPPPPP
btalk minestrone	LUOPPPPP
btalk mini	HWRPPOQP
btalk minute	UNOONPPP
btalk mozzarella	MNVOPPPP
btalk msw	MSPPPPPP
btalk muesli	JWPPPPPP
btalk munchy	UKPPPPPP
btalk mushroom	NMTROPPP
btalk nasi	LVNPPPPP
btalk new	LVOPPPPP
btalk no	UOOPMPPP
btalk nut	VMOOOPPP
btalk nutella	MUOPPPPP
btalk oil	RMQUKPPP
btalk olive	RSISOPPP
btalk onion	SONQPPPP
btalk oyster	WKOPPPPP
btalk p	SNOPPPPP
btalk pad	YHPPPPPP
btalk papaya	LPTPPPPP
btalk parmesan	MVNOPPPP
btalk pea	TONOPPPP
btalk peking	TLPPPPPP
btalk pepper	UPNPNPPP
btalk pickle	TMKTPPPP
btalk pie	WLOOOPPP
btalk pig	LTORPPPP
btalk pita	KQPUOPPP
btalk plain	LTQPOPPP
btalk plate	ROPPMQSO
btalk pork	OQSOMPPP
btalk port	UKPPPPPP
btalk portion	LPPPPPUP
btalk potato	YIVMMPPP
btalk prosciutto	MTPPPPPP
btalk protein	UTLOMPPP
btalk quinoa	MWOOOPPP
btalk rajma	KUPPPPPP
btalk ratatouille	LVOPPPPP
btalk raw	LUOPPPPP
btalk red	PORQNPPP
btalk restaurant	WOOPMPPP
btalk rice	SNQSMOOP
btalk ripe	UMOPPPPP
btalk risotto	LUPPPPPP
btalk roasted	RRPPMPPP
btalk roll	QRPPNPPP
btalk salmon	MTPOPPPP
btalk salt	[HMPPPPP
btalk sauce	RMRSMPPP
btalk scoop	MPPPPPTP
btalk sea	XLPNOPOP
btalk seabass	LXMPPPPP
btalk set	WLPPNPPP
btalk shell	JPOWPPPP
btalk shelled	NRPPPPPP
btalk shrimp	MUPOPPPP
btalk skin	LPPVNPPP
btalk slice	HPPPNUVP
btalk small	KRPPPSOQ
btalk smoothy	NTPPPPPP
btalk soaked	VKPPPPPP
btalk spiced	SLRPPPPP
btalk spinach	PTOPMPPP
btalk st	UOOPNPPP
btalk star	WLOOOPPP
btalk steamed	JUQPPPPP
btalk sticky	PJWPPPPP
btalk store	ZKOOPPOO
btalk strawberry	MUNPPPPP
btalk strong	WLOPOPPP
btalk stuffed	KUPPPPPP
btalk sugar	WFRTNPPP
btalk sugarfree	KOTROPPP
btalk tea	UPMOOPPP
btalk thin	TRPPOLPP
btalk tin	VOOPNPNP
btalk tomato	MNVQNPPP
btalk topping	HSTUMPPP
btalk tortellini	LPTPPPPP
btalk touch	VPPPOLPP
btalk tulsi	LPUPPPPP
btalk tuna	MPVNOPPP
btalk tzatziki	MUNPPPPP
btalk up	UOPPMPPP
btalk vegan	JSSPPPPP
btalk vegetable	KTTOOPPP
btalk water	UOPOMPPP
btalk watermelon	KSRPOPPP
btalk white	ORSQLPPP
btalk wine	VMOOPPPP
btalk wing	TNNPPPPP
btalk wrap	SNPPOPPP
btalk \u5976	NPPSOPPP
btalk \u8981	TPOMPPPP
btalk \u9999	MPOSPPPP
bundefined #unitclove	PTPPPLPP
bundefined #unitfinger	OTPPPLPP
bundefined #unitpot	PUPPPLPP
bundefined #w0a	MMPPPWPP
bundefined #w0split	ONPPPTPO
bundefined 30%	TLPPPPPP
bundefined 5	TLPPPPPP
bundefined amul	LTPPPPPP
bundefined arugula	VJPPPPPP
bundefined aunitside	TPPPPLPP
bundefined avocado	UKPPPPPP
bundefined b	VJPPPPPP
bundefined banana	LUPPPPPP
bundefined benedict	TLPPPPPP
bundefined bfast	VJPPPPPP
bundefined bison	MSPPPPPP
bundefined blood	TLPPPPPP
bundefined bourke	LTPPPPPP
bundefined brandy	UKPPPPPP
bundefined burnt	UKPPPPPP
bundefined candy	TLPPPPPP
bundefined celestial	LTPPPPPP
bundefined cereal	LTPPPPPP
bundefined champagne	UKPPPPPP
bundefined chippy	LTPPPPPP
bundefined club	KUPPPPPP
bundefined combo	KUPPPPPP
bundefined compose	LTPPPPPP
bundefined cooky	TLPPPPPP
bundefined costco	TLPPPPPP
bundefined crabby	UKPPPPPP
bundefined crisp	NSPPPOPP
bundefined crispy	JVPPPPPP
bundefined ctr	MTPPPPPP
bundefined cu	LUPPPPPP
bundefined cutting	SMPPPPPP
bundefined dabba	WIPPPPPP
bundefined dinner	VJPPPPPP
bundefined double	MTPPPPPP
bundefined elevense	UKPPPPPP
bundefined fish	NRPPPPPP
bundefined foam	VKPPPPPP
bundefined free	SMPPPPPP
bundefined fried	NSPPPPPP
bundefined fry	JVPPPPPP
bundefined full	KUPPPPPP
bundefined girl	ULPPPPPP
bundefined grande	MNPPPUPP
bundefined graze	LTPPPPPP
bundefined gs	HXPPPPPP
bundefined gujju	LTPPPPPP
bundefined half	TLPPPPPP
bundefined harmless	LTPPPPPP
bundefined hoesik	UKPPPPPP
bundefined homemade	RNPPPPPP
bundefined hong	KUPPPPPP
bundefined innocent	KUPPPPPP
bundefined inside	KUPPPPPP
bundefined item	UPPPPKPP
bundefined jar	OVPPPKPP
bundefined kena	SMPPPPPP
bundefined kind	LTPPPPPP
bundefined konbini	LTPPPPPP
bundefined layover	ULPPPPPP
bundefined leftover	VJPPPPPP
bundefined london	LTPPPPPP
bundefined louisa	KUPPPPPP
bundefined madeleine	VJPPPPPP
bundefined manner	KUPPPPPP
bundefined marigold	KUPPPPPP
bundefined meal	ULPPPPPP
bundefined medium	NNPPPTPP
bundefined mint	UKPPPPPP
bundefined mon	TLPPPPPP
bundefined mr	UKPPPPPP
bundefined mtr	LTPPPPPP
bundefined nashta	TLPPPPPP
bundefined natto	MSPPPPPP
bundefined new	TLPPPPPP
bundefined noodle	MSPPPPPP
bundefined office	UKPPPPPP
bundefined olive	UKPPPPPP
bundefined omad	TLPPPPPP
bundefined open	LTPPPPPP
bundefined pack	NWPPPLPP
bundefined pad	MSPPPPPP
bundefined pan	LTPPPPPP
bundefined payday	UKPPPPPP
bundefined playmade	MSPPPPPP
bundefined prof	TLPPPPPP
bundefined protein	SNPPOPPP
bundefined quest	NSPPPPPP
bundefined raw	NUNPPOPP
bundefined red	VKPPPPPP
bundefined regular	OMPPPTPP
bundefined rice	ULPPPPPP
bundefined rokeby	MSPPPPPP
bundefined roll	LTPPPPPP
bundefined saffola	LTPPPPPP
bundefined sage	TLPPPPPP
bundefined sahur	UKPPPPPP
bundefined saw	UKPPPPPP
bundefined scroll	LTPPPPPP
bundefined shady	UKPPPPPP
bundefined sheet	MUPPPOPP
bundefined short	WIPPPPPP
bundefined small	TMPPPOOP
bundefined soft	KUPPPPPP
bundefined soup	IWPPPPPP
bundefined sour	VKPPPOPP
bundefined steak	KUPPPPPP
bundefined sticky	MSPPPPPP
bundefined sunday	RNPPPPPP
bundefined surf	LTPPPPPP
bundefined sweet	ULPPPPPP
bundefined tall	MOPPPUPP
bundefined tea	UKPPPPPP
bundefined tricep	SMPPPPPP
bundefined twice	LTPPPPPP
bundefined twining	LTPPPPPP
bundefined upper	LTPPPPPP
bundefined vegetarian	KUPPPPPP
bundefined warm	JVPPPPPP
bundefined wholefood	SMPPPPPP
bundefined wine	SMPPPPPP
bundefined yupdduk	MSPPPPPP
bundefined zi	SMPPPPPP
bundefined \u4e0a\u73ed\u6478	TLPPPPPP
bundefined \u591c	VJPPPPPP
bundefined \u5988\u5988	UKPPPPPP
bundefined \u5c0f\u9f99\u867e	UKPPPPPP
bundefined \u663c	UKPPPPPP
bundefined \uc57c\uc2dd	TLPPPPPP
bwhole #02	TPPPPISP
bwhole #exactg	WPPPPJPP
bwhole bowl	OPPPNOJZ
bwhole plate	PPPPNPKW
bwhole platter	TPOPNPPP
cabsent name  	ONNPWRNO
cabsent name  and	PIM]MQPP
cabsent name  comma	ULORNPRN
cabsent name  with	QUNOMPPP
cabsent part comma 	SPPPNPPP
cafter name  	[XLOBOUL
cafter name  and	N]IOLRRN
cafter name  colon	OMXOMLVN
cafter name  comma	WZJNJQOM
cafter name  in	WONPONPP
cafter name  line	N\`HOMQOO
cafter name  madewith	PG[POPPP
cafter name  on	YMPONPNO
cafter name  stop	SVMOMQNO
cafter name  with	KaJOLRNO
cafter name and and	O[LOMOOO
cafter name colon colon	PYIPOPPP
cafter name colon comma	PTLPPPPP
cafter name comma 	WONPNORN
cafter name comma comma	MgBNLTMN
cafter name line line	P[JOMRNO
cafter name stop 	UOQPNNPO
cafter name stop comma	OVMPOPPP
cafter name stop line	XNOPONOP
cafter name stop stop	O[LONPOO
cafter name with with	OYJPOPPP
cafter part  	RD\\PNPQP
cafter part  line	NUOPOPPP
cafter part colon 	PKUPPPPP
cafter part colon colon	PKUPPPPP
cafter part colon comma	N=ePPPPP
cafter part with comma	RSKPOQPP
cbefore name  	MgINHQNN
cbefore name  and	OmANJONN
cbefore name  colon	P;fPOPPP
cbefore name  comma	OeJNJNNN
cbefore name  in	RUNONNOP
cbefore name  line	OeDOMOOO
cbefore name  madewith	Q8hPOPPP
cbefore name  on	QSOONPPP
cbefore name  stop	PeCOMNOO
cbefore name  with	PUTOLOOO
cbefore name and and	MeCONOOO
cbefore name and with	NZIPPPPP
cbefore name colon and	PUKPPPPP
cbefore name colon colon	OXIPPPPP
cbefore name colon comma	PZHPOPPP
cbefore name comma and	Q\`FOLNOO
cbefore name comma comma	On=NKONN
cbefore name comma stop	OWNPOOPP
cbefore name in with	OVLPPPPP
cbefore name line line	MjAOMOOO
cbefore name on line	NVMPOPPP
cbefore name stop and	IbIONPPP
cbefore name stop comma	O\\GPOPPP
cbefore name stop stop	NfCONOOO
cbefore name with 	OZJPNPPP
cbefore name with and	QaFOKPOO
cbefore name with comma	QYIONOPO
cbefore name with with	UNNPOPPP
cbefore part  	PD]PPPPP
cbefore part  and	OF\\PPPPP
cbefore part  comma	QUKPOPPP
cbefore part  with	OTMPOPPP
cbefore part colon 	PC]PPPPP
cbefore part colon and	OIYPOPPP
cbefore part colon colon	PMSPPPPP
cbefore part colon comma	P8jPOPPP
cbefore part colon in	PMSPPPPP
cbefore part colon line	PE\\PPPPP
cbefore part colon stop	L_GPOPPP
cbefore part comma 	OIYPOPPP
cbefore part comma and	PHXPPPPP
cbefore part comma in	PKVPPPPP
cbefore part in with	OUMPPPPP
cbefore part line line	PD\\PPPPP
cbefore part madewith 	PHXPPPPP
cbefore part madewith and	P9hPPPPP
cbefore part madewith comma	QE[PPPPP
cbefore part madewith in	PKUPPPPP
cbefore part madewith on	PIWPPPPP
cbefore part on and	PKUPPPPP
cbefore part with 	OH[POPPP
cbefore part with and	MI\\PNPPP
cbefore part with comma	OWMONOPP
cbefore part with in	OJWPPPPP
cbefore part with line	OYHPOPPP
cbefore part with stop	PTMPPPPP
cbefore undefined undefined 	PgIMJPML
cbefore undefined undefined and	OVMPOPPP
cbefore undefined undefined colon	N[KOOPOO
cbefore undefined undefined comma	HbKOMROO
cbefore undefined undefined in	UONOOQOO
cbefore undefined undefined on	PWMOOOOO
cbefore undefined undefined stop	IbLOLOOO
cbefore undefined undefined with	VTKONOOO
cname name  	KONIjJTH
cname name  and	OPBLeUKM
cname name  colon	O@aMUNRM
cname name  comma	RKUK]MPJ
cname name  in	cFPNQKNN
cname name  line	TYLNKVKM
cname name  madewith	J;qOMSNO
cname name  on	\\LIN[KMN
cname name  stop	UNMNTPQM
cname name  with	K[QLQVJL
cname name  with or	MPPPTPPP
cname name and 	Q?IOlMKT
cname name and and	SRKOPSOO
cname name and colon	PPPPPPJW
cname name and comma	]OJOIOLV
cname name and in	ZKMPOPPP
cname name and on	[NJPNPPP
cname name and with	QZJOMRNO
cname name colon 	ORIOUMUO
cname name colon and	OWNPMPPP
cname name colon colon	QULPNRQN
cname name colon comma	M[KONQOO
cname name colon with	OVOPMPPP
cname name comma 	KCJMlF_K
cname name comma and	LTHOZSNO
cname name comma colon	NONPRH^M
cname name comma comma	Jo@MD^KM
cname name comma on	VMNOROOO
cname name comma with	LVIOYPOO
cname name in 	JKQO\\POP
cname name in with	NVOPMQPP
cname name line 	NCJNjJVL
cname name line and	ODMOcOOO
cname name line colon	NPPPPJVR
cname name line comma	POSPNLOV
cname name line line	KgCNJXMN
cname name line madewith	PNNPUPPP
cname name line with	NOIO\\OOO
cname name on 	LJMO^QOO
cname name on comma	OLZPKPPP
cname name on with	L\\GPPRPP
cname name stop 	MBLNjLUL
cname name stop and	QJLOZQQO
cname name stop colon	NOPPQKYO
cname name stop comma	QYJOKPQO
cname name stop in	XKMPQPPP
cname name stop line	UPPPPLOP
cname name stop stop	MeGNIVLN
cname name stop with	M[GOTOOO
cname name with 	TAHNkNHU
cname name with and	MqDN@QON
cname name with comma	\\TKOHOKT
cname name with in	YMNPMPPP
cname name with on	[RMOKOOO
cname name with stop	PTMPOSOP
cpart part  	MGXM\\KQN
cpart part  and	KHYNXPNO
cpart part  colon	PVJPPPPP
cpart part  comma	QPRPLONU
cpart part  in	YMPOMNQO
cpart part  line	O[GONSOO
cpart part  on	RLSOPQNO
cpart part  stop	RPNPOQLS
cpart part  with	OcEOLPOO
cpart part colon 	NFSO^MQO
cpart part colon and	MLXPQPPP
cpart part colon comma	L?mOKSNO
cpart part colon in	LKZPNQPP
cpart part colon line	O?dONPPP
cpart part colon on	ONUPNPPP
cpart part colon stop	KSSOLLTT
cpart part colon with	OKYPNPPP
cpart part comma 	LIKNhNMO
cpart part comma and	JI\\OSPOO
cpart part comma comma	QI\`PEMTQ
cpart part comma in	PK[ONMOO
cpart part comma on	PI]PPLPP
cpart part comma with	OGbOLOOO
cpart part in 	NKMO\\OPP
cpart part in and	TF_PINPP
cpart part in comma	PPRONMKW
cpart part in with	MVNPNRPP
cpart part line 	PPLPUPPP
cpart part line line	PE\\POQPP
cpart part madewith 	MFQO^QNQ
cpart part madewith and	O>pOHNOO
cpart part madewith comma	QIZOMQMR
cpart part madewith in	LORPPTPP
cpart part madewith line	PVJPPPPP
cpart part madewith on	SLZPKNOP
cpart part madewith with	OYIPPPPP
cpart part on 	PNFO]PPP
cpart part on and	PKWPOPPP
cpart part on comma	QOPPPPLT
cpart part on in	VMMPPPPP
cpart part on with	KM\\PNPPP
cpart part stop and	PJWPPPPP
cpart part stop comma	OJXPOPNR
cpart part stop stop	PMVPNPPP
cpart part undefined 	ONQPTNQO
cpart part with 	PBXM]OLP
cpart part with and	OKfNDQNN
cpart part with comma	RPVNJOPQ
cpart part with in	[KNOLQPP
cpart part with on	QLXPMPOP
cpart part with with	OWJPPQPP
ctalk name  	mHTV:IWH
ctalk name  and	dNFNHTOO
ctalk name  colon	[KXONLKO
ctalk name  comma	XJQNJK\\M
ctalk name  in	XNXNIOLN
ctalk name  line	QVLOOPOP
ctalk name  madewith	PIXPOPPP
ctalk name  on	\`MOOLJOO
ctalk name  stop	TLUNLKYM
ctalk name  with	PT[MIPNN
ctalk name and 	kKKOELC\\
ctalk name comma 	aNMMJNRM
ctalk name comma and	RVNOKQPP
ctalk name comma comma	NVNPONSP
ctalk name in 	VNQONMSM
ctalk name line 	VNOSKPJT
ctalk name on 	XPQNMMQO
ctalk name stop 	]ONMMNPO
ctalk name stop stop	OWLPOPPP
ctalk name with 	dMJRFOEX
ctalk name with and	PXLONPPP
ctalk name with with	OWMPMPPP
ctalk part  	YKTXDKRO
ctalk part colon 	YHTRKPJU
ctalk part colon in	LJ[PPPPP
ctalk part comma 	TDaTEPOO
ctalk part comma in	LG\`OOPPP
ctalk part comma with	NI]OONPP
ctalk part in 	QOWNMPNP
ctalk part madewith 	MNXRKPPP
ctalk part madewith in	PLUPPPPP
ctalk part on 	RLMYMPPP
ctalk part with 	[PMTFOKS
ctalk part with and	ISSOORPP
ctalk part with comma	ONQPORNS
ctalk part with in	OK\\OMPOO
ctalk part with with	OLVPOPPP
ctalk undefined undefined 	hPJKISIN
ctalk undefined undefined and	aPLNLOMN
ctalk undefined undefined colon	VVHNLSLQ
ctalk undefined undefined comma	XUIMLWLN
ctalk undefined undefined in	^SLNMLNN
ctalk undefined undefined line	WSMOOLOP
ctalk undefined undefined on	YSJNLUMN
ctalk undefined undefined stop	VVKMLVMM
ctalk undefined undefined with	VWINKVMO
cundefined undefined undefined 	SYKMJYKO
cundefined undefined undefined and	VNOPOOOP
cundefined undefined undefined colon	VPPPPMNO
cundefined undefined undefined in	TROPOLPP
cundefined undefined undefined on	YNOPOLPP
cundefined undefined undefined stop	XKOPOQOP
cundefined undefined undefined with	ZJOPOPPP
cwhole name  	WONOLMSP
cwhole name  stop	OPPPPOWN
cwhole name  with	YNNOOMOO
cwhole name and 	WNMPLPNT
cwhole part  	SPNPOPLT
cwhole part colon 	UOOPMPOR
cwhole part comma 	NPPPOPMW
cwhole part with 	OPPPPPLV
cwhole undefined undefined 	aEPPOLPP
cwhole undefined undefined comma	[MPPOKNP
dname   #0.003	TOPPOPOP
dname   #0/00	POQONOVN
dname   #0/000	VOOPNPOP
dname   #01	NPOONQUP
dname   #02	OOPOPOUO
dname   #03	OOOORNTO
dname   #exact	POOOOPXL
dname   #unit	PNPONRUM
dname   #w0	OOOOON[L
dname   #w1	OOOOPMVO
dname   #w2	RNPORMTO
dname   #w2size	OPPPPKWP
dname   #w3	TONNSLSO
dname   #x1	ONOPNPVP
dname   #x2	MOOOMOYO
dname   #x3	OOOPNPUP
dname   a	PPOORMSP
dname   asize	SPOOOKTP
dname   aunit	QOOONMYN
dname   bean()	OTPPMPPP
dname   bean-)	PRPRMPPP
dname   bread()	RKLPXPOP
dname   bread(-	SQLNSPOP
dname   bread-)	PNVPMPPP
dname   cafe(-	NMQOWPOP
dname   cafe--	NOMOYOOO
dname   cereal(-	PJPPWPPP
dname   chatter	RNRNVNMN
dname   cheese()	NTRPNPPP
dname   cheese(-	OWNRKPPP
dname   detail	PNVRPONO
dname   dish()	TGNQXPOP
dname   dish(-	SJOOWOOO
dname   dish-)	SULOOOOO
dname   dish--	OWMOPOOO
dname   drink()	QVLPNPPP
dname   drink(-	OXKPPPPP
dname   egg()	OWNPLPPP
dname   egg(-	QSJOTPOP
dname   energy	PPPOQPa@
dname   fat()	NTMRPPPP
dname   fat(-	PURPKPPP
dname   figure	SNPOQPOO
dname   fish()	RNSONPOP
dname   fish-)	OKOPXPPP
dname   food1	TMQOTONO
dname   food2	PPTQQOMO
dname   food3	RPPOUOMN
dname   fruit()	RTUOHPOP
dname   fruit(-	NTSPKPPP
dname   grain()	PUOPNORO
dname   grain(-	QUNPMPPP
dname   grain-)	SIOPVPPP
dname   measure	TNOOPOTM
dname   meat()	QLVONPOP
dname   meat(-	PMQPRPPP
dname   meat--	VOOPMPOP
dname   milk()	OYKRLPPP
dname   milk(-	PXJPPPOP
dname   nut(-	QOPPPPPP
dname   potato()	STMNOPOP
dname   potato(-	NVNPOPOP
dname   sandwich()	TEKO]PPP
dname   sandwich(-	OFTOZPOP
dname   sauce()	PZMOKPOP
dname   sauce(-	PYLTHPOP
dname   seller	UMQOQONO
dname   shake()	PGMP\\PPP
dname   shake(-	PNNPVPPP
dname   shake-)	OSRPMPPP
dname   snack()	QSMQQPOP
dname   snack(-	OMQPTPPP
dname   snack-)	OOUPNPPP
dname   soup--	ONMPVPPP
dname   sweet()	TJUOQOOO
dname   sweet(-	PETOXPOP
dname   unknown1	QNRNUONO
dname   unknown2	QPQOTONO
dname   unknown3	ROORTONO
dname   vegetable()	OZMQIPOP
dname   vegetable(-	O\\LPJPOP
dname   yogurt()	QUOOLPPP
dname  and #01	LPPPNXNP
dname  and #w2	NOOONTSO
dname  and alcohol-)	ONNPUPPP
dname  and aunit	ROPPNSOO
dname  and bean()	OVNPMPPP
dname  and bean(-	PPNPRPPP
dname  and bread()	OUNPNPPP
dname  and cafe()	N]OPGPPP
dname  and cafe(-	P[OPHOPP
dname  and chatter	TQOOPOOO
dname  and cheese()	PLNPWPPP
dname  and cheese(-	PKPPUPPP
dname  and cured()	PLNPWPPP
dname  and cured(-	PLOPVPPP
dname  and detail	SSIOUOOO
dname  and dish()	OZOOJPPP
dname  and dish-)	OSOOROOO
dname  and drink(-	PVMPNPPP
dname  and figure	UNPPMPPP
dname  and fish()	SJOPTPPP
dname  and food2	UNKOUOOO
dname  and food3	NSIOXOOO
dname  and fruit()	OUKPRPPP
dname  and fruit(-	PMOPUPPP
dname  and grain()	OSNPQPPP
dname  and grain(-	PWOPKPPP
dname  and measure	MPOPNWQO
dname  and meat()	TPKPRPPP
dname  and meat(-	PVNPLPPP
dname  and milk(-	PUNPNPPP
dname  and nut()	OOMPVPPP
dname  and potato(-	OYOPKOPP
dname  and sandwich(-	PGPPZPPP
dname  and sauce()	PJOQWPPP
dname  and sauce(-	PKNRUPPP
dname  and shake()	PUPPLPPP
dname  and snack()	OTOQMPPP
dname  and snack(-	P[NPHPPP
dname  and soup()	PXOPIPPP
dname  and spice()	RIMRVPPP
dname  and sugar()	QJNRVPPP
dname  and sweet()	TSKQMPPP
dname  and sweet(-	RVNPLPPP
dname  and unknown1	TRPOMOPP
dname  and unknown2	UQOONOOO
dname  and unknown3	XNMOOOPO
dname  and vegetable()	OPLPXOOO
dname  and yogurt()	NVOPLPPP
dname  colon #01	UPOPSKOP
dname  colon #exact	OPOPQNVM
dname  colon bean()	PKVPOPPP
dname  colon bean(-	PLUPOPPP
dname  colon bread()	RMSPOPPP
dname  colon bread(-	PLYPMPPP
dname  colon chatter	TOROMOOO
dname  colon cured()	QLTPOPPP
dname  colon detail	PLXONPOO
dname  colon dish(-	OKXPNPPP
dname  colon egg()	PMTPOPPP
dname  colon egg(-	PLTPPPPP
dname  colon energy	OPOPPNZK
dname  colon fish()	PLVPOPPP
dname  colon fish(-	PKVPPPPP
dname  colon food3	PMPOVPOO
dname  colon fruit()	PKWPOPPP
dname  colon grain()	OKWPOPPP
dname  colon measure	XPQPMMNP
dname  colon meat()	QKSPQPPP
dname  colon meat(-	PLVPNPPP
dname  colon nut()	PNUPOPPP
dname  colon nut(-	PLUPPPPP
dname  colon sandwich(-	PLVPOPPP
dname  colon seller	LONPXPOP
dname  colon shake()	PPLPTPPP
dname  colon soup(-	ONVPMPPP
dname  colon unknown3	PLWPOPPP
dname  colon vegetable()	ONPPTPPP
dname  comma #02	KPPPORVP
dname  comma #exact	NOOOOQWL
dname  comma #unit	QOQONLYK
dname  comma #w0	QOQOPLVN
dname  comma a	UPPPMNQP
dname  comma alcohol()	OH\\PMPPP
dname  comma aunit	QOOONNVO
dname  comma bean(-	PUMPOPPP
dname  comma bread()	OOSOQOOP
dname  comma cafe()	OLVOROOP
dname  comma cafe(-	PKXPNPPP
dname  comma chatter	RNROSNNO
dname  comma cheese()	NOLPXPPP
dname  comma cured()	OSPPNPPP
dname  comma detail	PLRNXONO
dname  comma egg(-	PUNPNPPP
dname  comma energy	OPOPNN_G
dname  comma fat()	SSGPTPPP
dname  comma fish()	NNUPQPPP
dname  comma fish(-	OUKPQPPP
dname  comma food3	NNROVOOO
dname  comma fruit()	TPNPOPPP
dname  comma measure	ROROTJQN
dname  comma milk()	RPKPTPPP
dname  comma milk(-	P[IPNPPP
dname  comma nut(-	PKTPRPPP
dname  comma other()	OWMPNPPP
dname  comma potato()	NSRPNPPP
dname  comma powder(-	PZJPMPPP
dname  comma sauce()	XMLPOPPP
dname  comma sauce(-	QNLRTPPP
dname  comma snack()	SUMPLPPP
dname  comma soup()	TTKPMPPP
dname  comma soup(-	OQUPMPPP
dname  comma sugar(-	RMNPSPPP
dname  comma sweet()	QLQPTOPP
dname  comma sweet(-	OTQPMPPP
dname  comma unknown1	NOOOWOOO
dname  comma unknown2	PNYOMOOO
dname  comma unknown3	SVPOLOOO
dname  comma vegetable()	QPJOWPOP
dname  comma vegetable(-	OVNPNPPP
dname  comma yogurt(-	P[KPLPPP
dname  in #w1	VPPPPKOP
dname  in a	WPPPOJPP
dname  in alcohol()	VMOPOPPP
dname  in aunit	UPPPPNNP
dname  in cafe(-	OXJPPPPP
dname  in chatter	POVOMPPP
dname  in cured()	PULPPPPP
dname  in drink()	MSTPLPPP
dname  in food1	VNPPNPOP
dname  in food3	[LLPMPPP
dname  in fruit()	VLMPQPPP
dname  in measure	TORPPMOP
dname  in milk()	NNWPNPPP
dname  in milk(-	PUMPOPPP
dname  in sandwich()	VPMPMPPP
dname  in soup()	NNXPMPPP
dname  in sweet(-	OKWPOPPP
dname  in unknown2	WOMOOOOO
dname  in unknown3	_KKONOOO
dname  in vegetable()	QMRPOPPP
dname  line #unit	TOPPPRLP
dname  line bread(-	PUMPOPPP
dname  line cured()	PNOPTPPP
dname  line dish(-	OXMPOOOP
dname  line egg()	PWIPPPPP
dname  line grain(-	PUNPOPPP
dname  line measure	QOOPOVNO
dname  line sandwich(-	OUOPNPPP
dname  line snack()	OVMPOPPP
dname  line sweet(-	OWNPNOPP
dname  line unknown2	LUPPOPPP
dname  line unknown3	QVNOOOOO
dname  line vegetable()	PUMPOPPP
dname  line yogurt(-	PSNPPPPP
dname  madewith a	KPOPPVPP
dname  madewith alcohol()	PLVPNPPP
dname  madewith bean(-	PIXPOPPP
dname  madewith bread()	PKXPMPPP
dname  madewith cafe(-	PNSPPPPP
dname  madewith cereal-)	POWPJPPP
dname  madewith chatter	KPPPUPPP
dname  madewith cheese()	PMTPOPPP
dname  madewith cheese(-	PKUPPPPP
dname  madewith detail	NNUOQPPP
dname  madewith drink()	RNKPUPPP
dname  madewith egg()	PJXPNPPP
dname  madewith fat()	PLMPWPPP
dname  madewith fat(-	POMPVPPP
dname  madewith fish()	PMUPNPPP
dname  madewith fish(-	PMTPOPPP
dname  madewith food2	NNZPKPPP
dname  madewith food3	MOUPQPPP
dname  madewith fruit()	PJYPMPPP
dname  madewith grain()	PGZPPPPP
dname  madewith grain(-	PKVPOPPP
dname  madewith meat(-	PIXPOPPP
dname  madewith milk()	PMSPPPPP
dname  madewith milk(-	PJWPPPPP
dname  madewith nut()	PNVPNPPP
dname  madewith potato()	PKVPOPPP
dname  madewith powder(-	PMUPNPPP
dname  madewith sauce()	PLWPNPPP
dname  madewith sauce(-	PONPTPPP
dname  madewith sweet()	OOVPLPPP
dname  madewith sweet(-	PNTPNPPP
dname  madewith unknown3	INZPOPPP
dname  madewith vegetable()	SKVPMPPP
dname  madewith vegetable(-	PKVPPPPP
dname  madewith yogurt()	PKVPOPPP
dname  on a	QPPPXHPP
dname  on a sandwich-)	POXPIPPP
dname  on aunit	RPPPRMOP
dname  on bread(-	PNMPVPPP
dname  on chatter	VOPOMOOO
dname  on food2	XNKOQPOO
dname  on fruit()	WNLPOPPP
dname  on grain()	NVOPNPPP
dname  on measure	WOQOMONO
dname  on sweet()	WLLPRPPP
dname  on unknown2	VONOPOOO
dname  on unknown3	ZJNPNPPP
dname  on vegetable()	N[JPNPPP
dname  stop #01	QPPPTMOP
dname  stop #w0	NOOOORXL
dname  stop a	XPPPOHQP
dname  stop alcohol(-	PTNPOPPP
dname  stop chatter	\\MMOMOOO
dname  stop cured()	SITPPPPP
dname  stop food3	ZNLOOPOP
dname  stop grain()	ONUPOPPP
dname  stop meat(-	PKTPRPPP
dname  stop milk()	PNOPTPPP
dname  stop sauce(-	PJRPTPPP
dname  stop sugar()	UNOPOPPP
dname  stop sweet(-	PVMPNPPP
dname  stop unknown2	YONPMPOP
dname  stop unknown3	PWNONOOO
dname  with #02	NOOPPXNP
dname  with #03	NPOPOVNP
dname  with #exact	OOOPPWLO
dname  with #unit	PONOOYLO
dname  with #w1	MOOPOWOP
dname  with a	MOOPMWOP
dname  with asize	NOOOOYNO
dname  with aunit	PNOOOWNO
dname  with bean()	OKVPRPPP
dname  with bean(-	POTPOOPP
dname  with bread()	OUOPOPPP
dname  with cheese()	QRLOSOPP
dname  with cured()	OMRPSPPP
dname  with detail	NUQOPOOO
dname  with dish-)	PXMPLPPP
dname  with dish--	OVPONOOO
dname  with drink()	OI^PJPPP
dname  with drink(-	PHYPOPPP
dname  with egg()	PTMPPPPP
dname  with fat()	PZFOQPPP
dname  with fish(-	PGYPQPPP
dname  with food1	LSUOOOOO
dname  with food2	NQUOQOOO
dname  with food3	NTTONOOO
dname  with grain()	PUHOTPPP
dname  with grain(-	PUKPQPPP
dname  with meat()	PLWPOOPP
dname  with or unknown1	MPPPTPPP
dname  with potato()	PTLPQPPP
dname  with potato(-	PVMPOOPP
dname  with powder(-	PMTPOPPP
dname  with sandwich()	SJTPOPPP
dname  with sauce()	NVKOSOPP
dname  with sauce(-	OWJOSOOO
dname  with shake()	PLWPOPPP
dname  with snack()	PUMPOPPP
dname  with soup(-	P[GPNPPP
dname  with soup-)	POVPKPPP
dname  with sugar()	MWMPPPPP
dname  with sweet--	PVPPKPPP
dname  with unknown2	RMVPNOPP
dname  with unknown3	IXTONOOO
dname  with vegetable(-	PUNPNOPP
dname  with vegetable--	PSOPNPPP
dname  with yogurt()	PTLPQPPP
dname and  #01	OPSPSOLP
dname and  #02	TPPPPNNP
dname and  #exact	OPPPOOMV
dname and  #unit	NPPPPMOW
dname and  #w0	NPOPQOIZ
dname and  bean()	PLPPTPPP
dname and  cafe()	QLOPTPPP
dname and  cafe(-	PMPPSPPP
dname and  chatter	YOOOMPOO
dname and  detail	TOGOWPPP
dname and  dish()	VGOPTPPP
dname and  dish-)	UPOPLPPP
dname and  energy	PPPPPPGY
dname and  food3	UMNPQPPO
dname and  grain()	ULPPRNPO
dname and  measure	TPTPQOFS
dname and  soup(-	PKPPUPPP
dname and  sugar()	OMNPUPPP
dname and  sweet()	YMOOLPPP
dname and  unknown2	VOOPMPPP
dname and  unknown3	[KMQMPPO
dname and  vegetable()	RKOPTPPP
dname and and chatter	UNOPOPPP
dname and and unknown3	MVOPOPPP
dname and and vegetable()	OWMPMPPP
dname and colon #exact	PPPPPPLU
dname and comma chatter	XOMPMPPP
dname and comma detail	WRMPKPPP
dname and comma unknown1	UPPPLPPP
dname and comma unknown2	XOKPOPPP
dname and in unknown3	XKNPPPPP
dname and with sauce()	PXJPOPPP
dname and with unknown3	TMOPPPPP
dname comma  #01	QPPPOKUP
dname comma  #02	OPPPOLVP
dname comma  #03	PPPPMOUP
dname comma  #exact	OPPOOL[N
dname comma  #unit	RPPPOKWN
dname comma  #w0	OPPPOPXL
dname comma  #w1	WPPPPOKP
dname comma  aunit	OPPPONVO
dname comma  chatter	YOOOLPOO
dname comma  detail	MRRPPPPP
dname comma  dish()	PKOPWPPP
dname comma  dish-)	QOKPUPPP
dname comma  energy	PPPPNN^G
dname comma  grain()	WOMMPPPP
dname comma  measure	PPOPQMSO
dname comma  sugar()	PNPPRPPP
dname comma  sweet()	NLOPWPPP
dname comma  vegetable()	PKOPVPPP
dname comma and a	LPPPPUPP
dname comma and bread()	OWMPMPPP
dname comma and cafe()	OUOPMPPP
dname comma and dish(-	PLPPTPPP
dname comma and dish-)	PLPPUPPP
dname comma and energy	PPPPOVMO
dname comma and fruit()	NTKPSPPP
dname comma and fruit(-	PKNPXPPP
dname comma and nut(-	PSOPNPPP
dname comma and sauce()	OYNPKPPP
dname comma and sauce(-	PWNPLPPP
dname comma and soup(-	PJPPVPPP
dname comma and unknown2	TNOPOPPP
dname comma and unknown3	MTPPPPPP
dname comma and vegetable()	PZNPIPPP
dname comma and vegetable(-	PGNP\\PPP
dname comma colon #exact	PPPPPNSO
dname comma colon aunit	PPPPPKUP
dname comma comma #02	ONPPPVNP
dname comma comma #exact	OOPPPUNO
dname comma comma a	LOPPPRSP
dname comma comma alcohol()	PTNPOPPP
dname comma comma aunit	NNPPPVOP
dname comma comma bean(-	PSMPPPPP
dname comma comma bread()	PQQPOPPP
dname comma comma bread(-	OTNPOPPP
dname comma comma cafe()	PTMPOPPP
dname comma comma chatter	WLOPOOPP
dname comma comma cheese()	PXLPMPPP
dname comma comma cured()	QTLPPPPP
dname comma comma cured(-	PSOPPPPP
dname comma comma detail	OUNPNPPP
dname comma comma dish(-	OXLPOOPP
dname comma comma drink()	PTMPOPPP
dname comma comma drink(-	PTMPOPPP
dname comma comma energy	POPPPYKO
dname comma comma food2	NWMPOPPP
dname comma comma food3	PXMPMOPP
dname comma comma fruit()	O\\IPNPPP
dname comma comma measure	NLPPOZOO
dname comma comma meat()	PTLPPPPP
dname comma comma milk(-	PTNPPPPP
dname comma comma nut()	PVLPOPPP
dname comma comma sandwich(-	PTNPOPPP
dname comma comma sauce()	NXMPMPPP
dname comma comma sauce(-	PUMPOPPP
dname comma comma spice()	PULPPPPP
dname comma comma sugar()	PSNPOPPP
dname comma comma sweet()	OWMPOPPP
dname comma comma sweet(-	OVNPOPPP
dname comma comma unknown3	J\\NOOOOO
dname comma comma vegetable()	O^HPLPPP
dname comma comma vegetable(-	PVLPPPPP
dname comma with dish-)	PKMPXPPP
dname comma with dish--	PLNPXPPP
dname comma with milk()	OUOPMPPP
dname comma with sauce()	OVNPMPPP
dname in  chatter	KPQPUPPP
dname in  sauce()	PKPPUPPP
dname line  #unit	PPPPPMUO
dname line  dish()	PJOPWPPP
dname line  dish-)	PONPUPPP
dname line  energy	OPPPONUO
dname line  vegetable()	PMOPUPPP
dname line and vegetable()	POOPSPPP
dname line and vegetable(-	PKOPXPPP
dname line colon #unit	OPPPPLVO
dname line comma detail	OOUPNPPP
dname line line #02	JOPPPXOP
dname line line dish(-	PTNPOPPP
dname line line fruit()	PVKPPPPP
dname line line milk(-	PULPPPPP
dname line line sweet()	PUMPOPPP
dname line line unknown3	LZNOOOOO
dname line madewith cereal-)	PNNPUPPP
dname line with dish-)	PNLPVPPP
dname line with dish--	PNOPUPPP
dname on  detail	MNPPVPPP
dname on comma chatter	NPWPLPPP
dname on with unknown3	JVPPPPPP
dname stop  #02	WPPPOMNP
dname stop  #w1	RPPPSOMP
dname stop  chatter	[OOPHPPP
dname stop  detail	MOTPPPPP
dname stop  dish-)	PLNPXPPP
dname stop  energy	PPPPOOXJ
dname stop  measure	MOQPQNUO
dname stop  snack()	PMPPTPPP
dname stop  spice()	ONOPTPPP
dname stop and drink(-	POPPRPPP
dname stop and fruit()	ORMPRPPP
dname stop and vegetable(-	PMOPUPPP
dname stop comma vegetable()	PUMPOPPP
dname stop line #02	WPPPPKOP
dname stop line food3	VMOPOPPP
dname stop stop bread()	PSOPNPPP
dname stop stop dish(-	OUNPOPPP
dname stop stop fish(-	PQOPPPPP
dname stop stop sweet()	PTNPOOPP
dname stop stop unknown3	LYOOOOOO
dname with  #0/00	POPPPOGZ
dname with  #exact	PPPPPPE\\
dname with  #unit	QPPPPPIV
dname with  #w0	MPRPPRMS
dname with  a	VPPPOJRP
dname with  alcohol()	TOOOQPPP
dname with  aunit	MOPOPQMW
dname with  bean(-	PVOPLPPP
dname with  cafe()	PLPPTPPP
dname with  chatter	UOOOOPPP
dname with  cheese()	KQOTRPPP
dname with  detail	XMJOSPPP
dname with  energy	PPPPPPGY
dname with  food2	VNNPPPPP
dname with  food3	UNNPOPPP
dname with  grain()	TLNNUPNR
dname with  measure	QPPPYLHS
dname with  nut()	PVNQLPPP
dname with  nut(-	PLNPVPPP
dname with  sauce()	NHNUWPPP
dname with  sauce(-	PKOPXPPP
dname with  sugar()	LLPTTPPP
dname with  unknown1	WOPPLPPP
dname with  unknown2	VPOPLPPP
dname with  unknown3	VKNOSPPP
dname with  vegetable()	NPNPTPPP
dname with and a	JOPPPUSP
dname with and bread()	PUMPOPPP
dname with and cafe(-	PRPPOPPP
dname with and cheese()	OVNPNPPP
dname with and detail	WSJONPPP
dname with and dish-)	PLPPTPPP
dname with and egg()	PTMPOPPP
dname with and fat()	OVOPNPPP
dname with and food2	PTNPNPPP
dname with and food3	NUOPNPPP
dname with and fruit()	PZMPIPPP
dname with and grain-)	PWPPIPPP
dname with and nut()	PUNPOPPP
dname with and nut(-	PSOPOPPP
dname with and sauce(-	PWLONPPP
dname with and snack(-	PTNPOPPP
dname with and sugar()	NXNPMPPP
dname with and sweet()	NWNPOPOO
dname with and sweet(-	PSOPNPPP
dname with and sweet-)	PWPPIPPP
dname with and unknown3	KYNPOPPP
dname with and vegetable()	O[MPJPPP
dname with and vegetable(-	PVMPNPPP
dname with comma #unit	SPPPPPJT
dname with comma #w0	MPPPPNNY
dname with comma chatter	ZOLPMPPP
dname with comma unknown1	RPSPLPPP
dname with comma unknown3	XJPPPPPP
dname with comma vegetable()	PTMPOPPP
dname with on chatter	SPOPOPPP
dpart   #02	OPOPWPJR
dpart   #exact	TPOPONQP
dpart   #unit	OPQPOOUN
dpart   #w0	VPQPQJSL
dpart   #w1	YPOPOKNP
dpart   alcohol()	SPMPQPPP
dpart   bean()	PPXPHPPP
dpart   bean-)	PSKPSPPP
dpart   bread(-	PPUPKPPP
dpart   cafe()	QQINWPPP
dpart   cafe(-	PVLPNPPP
dpart   cereal()	PRUPIPPP
dpart   chatter	MPMTSPPP
dpart   cheese()	PQUPJPPP
dpart   cured-)	PPKPUPPP
dpart   detail	RJVROPOO
dpart   dish(-	MLZPMPPP
dpart   dish-)	ONXPLPPP
dpart   drink()	SNIPWPPP
dpart   egg()	OLXPMPPP
dpart   egg-)	PPKPVPPP
dpart   fat()	PQVOJPPP
dpart   food1	JORPVPPP
dpart   food3	OPOPTPOO
dpart   fruit()	PKPPUPPP
dpart   grain()	PLRRPPOP
dpart   grain(-	PMRPRPPP
dpart   measure	NORPMLTT
dpart   meat-)	OOLPVPPP
dpart   milk(-	PJYPMPPP
dpart   nut()	OLWOOPPP
dpart   nut-)	PPMPSPPP
dpart   other()	PMXOLPPP
dpart   sauce(-	PKQPVPPP
dpart   snack()	PMXPKPPP
dpart   snack-)	POMPTPPP
dpart   soup(-	PLOPUPPP
dpart   soup-)	PPVPKPPP
dpart   spice()	NPZOIPPP
dpart   sweet()	OPEN]PPP
dpart   sweet-)	OOKPXPPP
dpart   unknown1	\\OLOKPOO
dpart   unknown2	KOPQUPPP
dpart   unknown3	NMTOSPOO
dpart   vegetable()	OOXQJPPP
dpart   vegetable(-	PLVPOPPP
dpart   vegetable-)	PSJPUPPP
dpart  and cafe()	NWLPOPPP
dpart  and detail	MLTPUPPP
dpart  and dish()	PKVPPPPP
dpart  and egg()	PMSPPPPP
dpart  and fat()	PMUPNPPP
dpart  and food2	QNWPLPPP
dpart  and fruit()	OQQPOPPP
dpart  and sauce()	PMTPOPPP
dpart  and snack-)	PPJPWPPP
dpart  and spice()	POHPYPPP
dpart  and sugar()	PLVPNPPP
dpart  and sweet-)	POKPWPPP
dpart  and vegetable()	OLUPRPPP
dpart  comma bean(-	PKUPPPPP
dpart  comma chatter	WOKPOPPP
dpart  comma detail	TQLRMPPP
dpart  comma drink()	PVMOOPPP
dpart  comma fruit()	PNSPPPPP
dpart  comma potato()	PKUPPPPP
dpart  line detail	OULPPPPP
dpart  line sauce()	PVLPPPPP
dpart  on grain()	PLTPPPPP
dpart  stop detail	UOLPPPPP
dpart  with a	MPPPOTPP
dpart  with bread()	NUNPOPPP
dpart  with cafe()	OSNPPPPP
dpart  with drink()	PKWPOPPP
dpart  with grain()	OVLPOPPP
dpart  with sauce()	PTMPPPPP
dpart  with sauce(-	PXJPNPPP
dpart  with soup(-	PULPPPPP
dpart  with sugar()	OSOPOPPP
dpart  with sugar(-	PULPPPPP
dpart  with vegetable()	OLUPPPPP
dpart colon  #exact	OPPPONVM
dpart colon  #w0	PPPPPPGZ
dpart colon  alcohol()	PORPOPPP
dpart colon  cafe()	POUPLPPP
dpart colon  cheese()	PLYPKPPP
dpart colon  cured()	OMTROPPP
dpart colon  detail	VPHPSPPP
dpart colon  dish-)	UOQPKPPP
dpart colon  egg()	RLRORPPP
dpart colon  food2	PMPOTPPP
dpart colon  fruit()	PLVPNPPP
dpart colon  grain()	PKOOVPOQ
dpart colon  measure	OPOPYNMN
dpart colon  meat()	RPLPSPPP
dpart colon  potato()	OJWRNPPP
dpart colon  sauce()	OMTPOPPP
dpart colon  soup()	PPJPVPPP
dpart colon  vegetable()	ONUPNPPP
dpart colon and detail	MOXPMPPP
dpart colon and dish(-	PMTPPPPP
dpart colon colon detail	MNVPOPPP
dpart colon colon vegetable(-	PNRPPPPP
dpart colon comma cafe()	PNRPPPPP
dpart colon comma cafe(-	PKUPPPPP
dpart colon comma cereal()	PLTPPPPP
dpart colon comma chatter	IPWPPPPP
dpart colon comma cheese()	PGYPPPPP
dpart colon comma dish(-	PKVPPPPP
dpart colon comma drink(-	PLTPPPPP
dpart colon comma fat()	PJVPPPPP
dpart colon comma fat(-	PLTPPPPP
dpart colon comma food2	NPVPNPPP
dpart colon comma food3	OOVPLPPP
dpart colon comma fruit()	PMTPOPPP
dpart colon comma milk()	PJVPPPPP
dpart colon comma milk(-	PKVPPPPP
dpart colon comma nut()	PJWPOPPP
dpart colon comma potato(-	PNRPPPPP
dpart colon comma sauce()	OJXPOPPP
dpart colon comma sauce(-	PIXPPPPP
dpart colon comma snack()	PNRPPPPP
dpart colon comma spice()	PKUPPPPP
dpart colon comma sugar()	PKVPOPPP
dpart colon comma sugar(-	PMTPPPPP
dpart colon comma sweet()	OLVPPPPP
dpart colon comma unknown3	NLXPPPPP
dpart colon comma vegetable()	PHZPOPPP
dpart colon comma vegetable(-	PJVPPPPP
dpart colon comma yogurt()	PLTPPPPP
dpart colon in unknown3	KPUPPPPP
dpart colon line bread(-	PJVPPPPP
dpart colon line grain()	PKVPPPPP
dpart colon line milk(-	PNRPPPPP
dpart colon line vegetable()	PLUPPPPP
dpart colon stop chatter	OOUPOPPP
dpart colon stop detail	KPWQMPPP
dpart colon stop measure	OPMPPORU
dpart colon stop unknown2	LOWPOPPP
dpart colon with sweet()	PJVPPPPP
dpart comma  #w1	XPPPNOMP
dpart comma  a	UPOPPONP
dpart comma  bread()	MNSPRPPP
dpart comma  bread(-	PNTPNPPP
dpart comma  cheese()	PKZPLPPP
dpart comma  cured()	OOJSUPPP
dpart comma  detail	NNMPXPPP
dpart comma  drink()	WOIORPPP
dpart comma  food2	OOPOTPPP
dpart comma  food3	LOSPSPPP
dpart comma  grain()	OIXOQPOQ
dpart comma  grain(-	PLUPPPPP
dpart comma  measure	OOPOYOHR
dpart comma  potato()	MMTOSPPP
dpart comma  sauce()	OOSQNPPP
dpart comma  sweet()	KMWPRPPP
dpart comma  unknown2	JOQPXPPP
dpart comma  vegetable()	QMSRMPPP
dpart comma  vegetable(-	PJVPPPPP
dpart comma and food3	NOVPNPPP
dpart comma and sauce-)	PPWPJPPP
dpart comma and unknown2	KPQPTPPP
dpart comma and unknown3	NMWPOPPP
dpart comma and vegetable()	PLOPUPPP
dpart comma comma #exact	OPPPPN\\G
dpart comma comma #unit	OPOPPOXK
dpart comma comma chatter	RPRPMPPP
dpart comma comma detail	MO]QGPPP
dpart comma comma measure	NPRPMMOW
dpart comma comma unknown1	XPOPKPPP
dpart comma in bread()	OHZPOPPP
dpart comma in detail	NNVPOPPP
dpart comma in fat()	PRJPUPPP
dpart comma in sauce(-	PMTPPPPP
dpart comma with a	TPPPPMPP
dpart comma with alcohol()	OMVPOPPP
dpart comma with fat()	OVNPNPPP
dpart comma with food3	KNZPMPPP
dpart comma with milk(-	PMUPOPPP
dpart comma with sauce(-	PLVPOPPP
dpart comma with unknown3	INYPPPPP
dpart comma with vegetable()	PLTPPPPP
dpart in  alcohol()	POLPTPPP
dpart in  detail	TOSNLPPP
dpart in  food2	NOMPWPPP
dpart in  meat()	PPKPUPPP
dpart in  sugar()	PPLPTPPP
dpart in  vegetable()	PPVPKPPP
dpart in and sauce(-	PKVPPPPP
dpart in and spice()	OOTPNPPP
dpart line line vegetable()	PHXPPPPP
dpart madewith  #exact	PPPPPQKT
dpart madewith  chatter	NPOPTPPP
dpart madewith  cheese()	PNTPNPPP
dpart madewith  detail	TONPPPPP
dpart madewith  food2	OOJPYPPP
dpart madewith  grain()	PNLRUPPP
dpart madewith  meat(-	PPMPTPPP
dpart madewith  snack()	PPUPKPPP
dpart madewith  sweet-)	PPWPIPPP
dpart madewith  unknown3	MNOPWPPP
dpart madewith  vegetable()	PJXPOPPP
dpart madewith  yogurt()	PPMPTPPP
dpart madewith and a	UPPPPKPP
dpart madewith and detail	SKTPOPPP
dpart madewith and drink()	PMTPPPPP
dpart madewith and egg()	PKUPPPPP
dpart madewith and fat()	PFZPPPPP
dpart madewith and fruit()	PJWPPPPP
dpart madewith and grain(-	PJWPPPPP
dpart madewith and milk()	PIWPPPPP
dpart madewith and milk(-	PKVPOPPP
dpart madewith and sauce()	PKWPOPPP
dpart madewith and sauce(-	PLVPOPPP
dpart madewith and sugar(-	OKWPOPPP
dpart madewith and vegetable()	PHYPPPPP
dpart madewith comma #exact	PPPPPQIV
dpart madewith comma #unit	PPPPPPTL
dpart madewith comma egg()	PMSPPPPP
dpart madewith comma fat()	PLTPPPPP
dpart madewith comma grain()	PLUPOPPP
dpart madewith comma vegetable()	PMTPPPPP
dpart madewith comma vegetable(-	PLUPPPPP
dpart madewith on bread()	PLUPOPPP
dpart madewith on detail	PKWPOPPP
dpart madewith on food2	POVPLPPP
dpart madewith with fruit()	PTLPPPPP
dpart on  bread()	OPMPTPPP
dpart on  cheese()	OMOUPPPP
dpart on  detail	PPLPUPPP
dpart on  sauce()	POKQUPPP
dpart on in unknown3	VMMPPPPP
dpart on with chatter	LPUPOPPP
dpart stop  sauce()	PPJPVPPP
dpart with  #01	TPPPPRKP
dpart with  #02	TPPPNQNO
dpart with  #05	VPOPNPOO
dpart with  #exact	OPPPPRMS
dpart with  #unit	OPOPPRKU
dpart with  #w0	PPOPPQKV
dpart with  alcohol()	PONPSPPP
dpart with  aunit	QPPPORJT
dpart with  bread()	LPLSUPPP
dpart with  cafe()	PPSPMPPP
dpart with  chatter	XOQNLPPP
dpart with  cheese-)	PPMPTPPP
dpart with  cured()	POVPKPPP
dpart with  detail	YLNONPPP
dpart with  dish()	TUGPQPPP
dpart with  dish-)	PPWPKPPP
dpart with  drink()	OQNPRPPP
dpart with  drink-)	PPTPLPPP
dpart with  egg()	OMSROPPP
dpart with  food1	WONPMPPP
dpart with  food2	PNROSOOO
dpart with  food3	ONSORPPO
dpart with  meat()	ROKPTPPP
dpart with  nut(-	PKVPPPPP
dpart with  potato()	MLVQOPPP
dpart with  sauce()	OLNPXPPP
dpart with  sauce(-	PLRQRPPP
dpart with  sauce-)	OPLPUPPP
dpart with  soup()	SOKOTPPP
dpart with  sweet()	MPNPUPPP
dpart with  unknown1	XPNPLPPP
dpart with  unknown2	YPNPIPPP
dpart with  unknown3	MNUORPPP
dpart with  vegetable()	OLZOLPPP
dpart with  vegetable-)	OPGPZPPP
dpart with  yogurt()	POWPJPPP
dpart with and a	LPOPPUPP
dpart with and bread(-	PTNPOPPP
dpart with and chatter	VONPNPPP
dpart with and cheese()	PIYPOPPP
dpart with and cured()	MLWPPPPP
dpart with and detail	PNVPMPPP
dpart with and drink()	RXGPOPPP
dpart with and egg()	PKVPPPPP
dpart with and food2	OQUPLPPP
dpart with and food3	NOVPNPPP
dpart with and milk(-	PNSPPPPP
dpart with and sauce()	OLWPNPPP
dpart with and sauce(-	PLWPOPPP
dpart with and sweet(-	PKVPPPPP
dpart with and unknown3	LPVPOPPP
dpart with and vegetable()	NPTQNPPP
dpart with and yogurt(-	PLTPPPPP
dpart with comma #exact	OPPPPQKU
dpart with comma bread()	PULPPPPP
dpart with comma cafe()	PRNPPPPP
dpart with comma chatter	XOMPMPPP
dpart with comma detail	KMYPOPPP
dpart with comma dish(-	PSMPPPPP
dpart with comma drink()	PSNPOPPP
dpart with comma egg(-	PJVPPPPP
dpart with comma fruit()	PMTPPPPP
dpart with comma measure	QPPPNPVK
dpart with comma nut(-	PKVPPPPP
dpart with comma sweet()	OSNPPPPP
dpart with comma unknown1	TPPPNPPP
dpart with comma unknown2	VPLPPPPP
dpart with comma unknown3	RKTPPPPP
dpart with comma vegetable()	OVOONPPP
dpart with comma yogurt()	PTMPPPPP
dpart with in and sauce()	OVKPPPPP
dpart with in bread(-	PMTPPPPP
dpart with in chatter	VPMPOPPP
dpart with in detail	LPVPOPPP
dpart with in food2	PPNPSPPP
dpart with in food3	VOLPPPPP
dpart with in sauce()	UOOPMPPP
dpart with in soup()	WNMPNPPP
dpart with line dish()	PSMPPPPP
dpart with line grain()	PULPPPPP
dpart with line sauce()	PIWPPPPP
dpart with line sauce(-	PLUPPPPP
dpart with on bread()	PLUPOPPP
dpart with on bread(-	PMTPPPPP
dpart with on unknown3	UOMPPPPP
dundefined undefined  #01size	NNPPPVPP
dundefined undefined  #exact	TMPPPWKO
dundefined undefined  #unit	QPOOOUMO
dundefined undefined  #w0	RQPPPTNL
dundefined undefined  #w0size	NMPPPVOP
dundefined undefined  #w1	SMPPPSNO
dundefined undefined  #w2size	MOPPPUOP
dundefined undefined  aexact	OLPPPVPP
dundefined undefined  aunit	QOOOOUOO
dundefined undefined  bean(-	PUNPPOPP
dundefined undefined  chatter	VSOONMOO
dundefined undefined  cured(-	LZLPOOPP
dundefined undefined  detail	VWMOMMOO
dundefined undefined  dish()	NWOPOOPP
dundefined undefined  dish(-	PVOOONPO
dundefined undefined  dish-)	TOPPNPPP
dundefined undefined  dish--	WMPPMPPP
dundefined undefined  egg()	KWOPPPPP
dundefined undefined  energy	PKOOOOJ]
dundefined undefined  fat(-	LVPPOPPP
dundefined undefined  food1	UQOPOMPO
dundefined undefined  food2	SWNONLOO
dundefined undefined  food3	TUNONMPO
dundefined undefined  grain()	NSOOOSPP
dundefined undefined  measure	PNOON[NO
dundefined undefined  meat(-	QVMPOOPO
dundefined undefined  milk(-	RSMPPPPP
dundefined undefined  potato(-	UMPPPOPP
dundefined undefined  sandwich()	KWPPPPPP
dundefined undefined  sandwich(-	QTOOOOPO
dundefined undefined  seller	PWOOOMOO
dundefined undefined  snack(-	NVOPOOPP
dundefined undefined  soup()	JWPPPPPP
dundefined undefined  spice()	TMPPPPPP
dundefined undefined  sugar()	WJPPPPPP
dundefined undefined  sweet(-	TOQPOOPP
dundefined undefined  unknown1	VQOOOMOO
dundefined undefined  unknown2	XPOOOMOO
dundefined undefined  unknown3	UROOOMOO
dundefined undefined  vegetable(-	KXOPPOPP
dundefined undefined  yogurt(-	NTOPPOPP
dundefined undefined and unknown3	TNOPPPPP
dundefined undefined colon #03	WOPPPLOP
dundefined undefined colon #04	TOPPOOPP
dundefined undefined colon a	MPPPPSPP
dundefined undefined colon detail	LWNPPPPP
dundefined undefined colon dish(-	TMPPPPPP
dundefined undefined colon energy	UOPPPNLS
dundefined undefined colon food2	VNOPOPPO
dundefined undefined colon measure	OOPPPSOP
dundefined undefined colon meat(-	PSNPPPPP
dundefined undefined colon unknown3	UKPPPPPP
dundefined undefined comma #exact	WPPPPJPP
dundefined undefined comma #unit	OOPPPTOP
dundefined undefined comma #w0	NOPPPXOM
dundefined undefined comma a	MPPPPTPP
dundefined undefined comma aunit	NOPPPVOP
dundefined undefined comma cereal()	LUOPPPPP
dundefined undefined comma detail	NVOPOPPP
dundefined undefined comma dish()	IXOPPPPP
dundefined undefined comma drink(-	MUOPPPPP
dundefined undefined comma energy	SOPPPNLS
dundefined undefined comma unknown2	WKPPPPPP
dundefined undefined in #02	UPPPPMOP
dundefined undefined in aunit	TPPPPMPP
dundefined undefined in sweet()	OSOPPPPP
dundefined undefined in unknown3	TOOPOPPP
dundefined undefined in vegetable()	SMOPPPPP
dundefined undefined on detail	RTNONOOO
dundefined undefined on food2	WNOPNOPP
dundefined undefined on sweet()	TOMPPPPP
dundefined undefined on unknown1	UOOOOOOO
dundefined undefined stop #01	MPPPPUOP
dundefined undefined stop #w2	NNPPOWOP
dundefined undefined stop a	OPPPPSPP
dundefined undefined stop aunit	LOPPPWOP
dundefined undefined stop chatter	]HOOOOOO
dundefined undefined stop food1	LVOPOPPP
dundefined undefined stop measure	PWPPPJPP
dundefined undefined stop sandwich(-	OTOPOOPP
dundefined undefined stop unknown1	VLPPPPPP
dundefined undefined with #02	MPPPPTPP
dundefined undefined with a	MPPPPUPP
dundefined undefined with bread(-	OTOPOPPP
dundefined undefined with chatter	XKOPOOPP
dundefined undefined with detail	VPMONOPP
dundefined undefined with dish(-	RRNPOPPP
dundefined undefined with food1	TNOPOOPP
dundefined undefined with food2	XKOPPOPP
dundefined undefined with sandwich()	UMOPPPPP
dundefined undefined with sandwich(-	OUPPMPPP
dundefined undefined with spice()	VKOPPPPP
dundefined undefined with unknown2	TQOOOOOO
dundefined undefined with unknown3	SPOPOPPP
eabsent  true before chatter	UPPPKPPP
eabsent  true undefined detail	TQJTNPPP
eabsent  true undefined detail(-	PTLPPPPP
eabsent  true undefined food()	OIQWPPPP
eabsent  true undefined food(-	PMOUOPPP
eabsent  true undefined food-)	LNOOYPPP
eabsent  true undefined measure	NPNPORVM
eafter #01 true after food()	XRIPMPPP
eafter #01 true after food1	VOOPLPPP
eafter #02 true after #02	UPPPPMOP
eafter #02 true after food()	XQLPLPPP
eafter #02 true after food(-	OXKPNPPP
eafter #02 true after unknown3	KWOPPPPP
eafter #03 true after unknown3	XMNOOPPP
eafter #exact true after #02	UOPPPPMP
eafter #exact true after #exact	SOPPPUJO
eafter #exact true after #unit	POPPPXJP
eafter #exact true after chatter	QLXONOOO
eafter #exact true after chatter(-	N^LOMOOO
eafter #exact true after detail	KI\`QMPOP
eafter #exact true after detail(-	OZOOMOOO
eafter #exact true after energy	OPPPPTSK
eafter #exact true after food()	L]OOKOOO
eafter #exact true after food(-	O\`JOLOOO
eafter #exact true after food1	MMWPPPPP
eafter #exact true after food2	NMWPNPPP
eafter #exact true after measure	QQRPOMRP
eafter #exact true after seller(-	OVOOOOOO
eafter #exact true after unknown1	WNNPNPPP
eafter #exact true after unknown3	MWPOOOOO
eafter #unit true after #unit	PPPPPUMP
eafter #unit true after a	LPPPPUPP
eafter #unit true after detail	RTLPOPPP
eafter #unit true after food()	OZMOLPOP
eafter #unit true after food(-	OSRPMPPP
eafter #unit true after food2	MRSPNPPP
eafter #unit true after food3	VQKPNPPP
eafter #unit true after measure	SSOPPPKP
eafter #w0 true after detail	WOKPPPPP
eafter #w0 true after food()	QUMPNPPP
eafter #w0 true after food(-	NUOPNPPP
eafter #w0 true after food3	MWMPPPPP
eafter #w0 true after unknown3	ZKMOOPPP
eafter #w3 true after unknown3	UMOPOPPP
eafter #x2 true after #exact	PPPPPLTP
eafter #x2 true after detail	ONTPPPPP
eafter asize true after #w1	JPPPPPVP
eafter energy true after #exact	OOPPPXKO
eafter energy true after aunit	TPPPPPLP
eafter energy true after detail(-	PUMPOPPP
eafter energy true after food()	KaHPNPPP
eafter energy true after food(-	OYKOOPPP
eafter energy true after food3	TNOPOPPP
eafter energy true after unknown3	NTOPPPPP
eafter measure true after chatter	UPNPNPPP
eafter measure true after detail	LMUSOPPP
eafter measure true after detail()	ONVPNPPP
eafter measure true after detail(-	PULPPPPP
eafter measure true after food()	NLYPNPPP
eafter measure true after food3	RTLPOPPP
eafter measure true after measure	IONOLLeL
eafter measure true after measure()	NOOPNM]M
eafter measure() true after detail	OVKPPPPP
ebefore  false before #00	LPPPPTPP
ebefore  false before #02	NTPPPNPP
ebefore  false before #03	IWPPPPPP
ebefore  false before #04	JZPPONPP
ebefore  false before #05	HXPPORPP
ebefore  false before #exact	LKPPPXRP
ebefore  false before #w3	OUPPPLPP
ebefore  false before a	UPPPPKPP
ebefore  false before chatter	NVOPOOPP
ebefore  false before chatter()	KVTONOOO
ebefore  false before chatter(-	OTRONOOO
ebefore  false before detail	STSOLNOO
ebefore  false before detail()	VQPOMOOO
ebefore  false before detail(-	NRXONOOO
ebefore  false before energy	NNPPOVRM
ebefore  false before food()	OUZNJNNN
ebefore  false before food(-	NRYOMOOO
ebefore  false before food1	OSQPNOPP
ebefore  false before food2	PVPOMOOO
ebefore  false before food3	MUUOMOOO
ebefore  false before measure	MMPOOZNO
ebefore  false before measure()	OPPPOUOO
ebefore  false before measure(-	MPVPOOPP
ebefore  false before milk()	MYNONOOO
ebefore  false before milk(-	ORSPMPPP
ebefore  false before seller	GZSOOOOO
ebefore #0.00 false before detail(-	PVKPPPPP
ebefore #0.00 false before food()	PXJPOPPP
ebefore #0.00 false before food(-	PWLPOPPP
ebefore #0.02 false before food()	PVLPOPPP
ebefore #0.02 false before food(-	PXLPNPPP
ebefore #01 false before detail(-	PUMPPPPP
ebefore #01 false before food()	MMXPOPPP
ebefore #02 false before detail(-	PWLPOPPP
ebefore #02 false before food()	PTPONOOO
ebefore #02 false before food(-	OVNPNPPP
ebefore #02 false before measure	PLPPPUPP
ebefore #02 false before measure(-	PRNPPPPP
ebefore #02 false before unknown3	LXNOOPOO
ebefore #03 false before detail	PUKPPPPP
ebefore #05 false before unknown3	NTPPOPPP
ebefore #exact false before chatter(-	OVNOOOOO
ebefore #exact false before detail	PXKPOPPP
ebefore #exact false before detail(-	RWLONPOO
ebefore #exact false before food()	OWPOMOOO
ebefore #exact false before food(-	OXMONOOO
ebefore #exact false before food2	URKPOPPP
ebefore #exact false before measure	OUQPOLPP
ebefore #exact false before measure(-	OYLOOOOO
ebefore #exact false before unknown3	L[NOOOOO
ebefore #unit false before chatter	WMOPNPPP
ebefore #unit false before detail(-	O\\HOOPOO
ebefore #unit false before food()	MVRONOOO
ebefore #unit false before food(-	PXLONPOO
ebefore #unit false before measure(-	PKWPPPPP
ebefore #unit false before unknown2	WLOPPPPP
ebefore #unit false before unknown3	NTOPOPPP
ebefore #w1 false before food()	RNRPOPPP
ebefore #w2 false before chatter	WLOPOPPP
ebefore #w2 false before food()	RTMOOPOO
ebefore #w2 false before food(-	OXJPOPPP
ebefore #w2 false before food2	TMPPPPPP
ebefore #w2 false before unknown3	ULPPPPPP
ebefore #w3 false before food()	LVOPOPPP
ebefore #x2 false before food()	PSMPPPPP
ebefore a false before chatter	VKPPPPPP
ebefore a false before detail	PROPOPPP
ebefore a false before food()	NUROMOOO
ebefore a false before measure	NUPPONOP
ebefore asize false before food()	NVMPOPPP
ebefore aunit false before detail	WOMPOPPP
ebefore aunit false before food()	N\\LONOOO
ebefore aunit false before food(-	ORQOOPPP
ebefore aunit false before unknown2	[JNPOOPP
ebefore aunit false before unknown3	VLOPOPPP
ebefore energy false before food()	L\\IPOPPP
ebefore measure false before food()	PULPPPPP
ebefore measure false before food2	LWOPNPPP
ename  true after #01	NPPPNMYP
ename  true after #02	NPPPNH]P
ename  true after #05	KOPPKP\\P
ename  true after #exact	MOOOMClI
ename  true after #unit	OOOPOH^N
ename  true after #w0	NSMPNMWO
ename  true after detail	MVPOOPPP
ename  true after detail(-	PYKPLPPP
ename  true after energy	OOPONQ^E
ename  true after food()	O]HONOOO
ename  true after food(-	PVLPNPPP
ename  true after food-)	OLKO]POP
ename  true after food--	OKOOYPOO
ename  true after food3	NMNPWPPP
ename  true after measure	NTOPRMQO
ename  true after unknown3	JVNPSPPP
ename  true before #02	MOPPORSP
ename  true before #exact	OPPPNK\\M
ename  true before #unit	OOOPOMXN
ename  true before #w2	ONPPPOUP
ename  true before a	MPPPRRPP
ename  true before aunit	ROPPOLTO
ename  true before chatter	UQOPLPPP
ename  true before detail	OVIPSPPP
ename  true before detail()	PQSPLPPP
ename  true before detail(-	P\\MPIPPP
ename  true before energy	PPPPMQ\\G
ename  true before food()	P_FOMPPP
ename  true before food(-	O^JOKPPP
ename  true before food-)	NLLO]OOO
ename  true before food1	KSPPSPPP
ename  true before food2	PVMPNPPP
ename  true before food3	NWOPMPPP
ename  true before measure	NPOPJ[OO
ename  true before unknown1	TPPPMPPP
ename  true before unknown3	L]MOJPPP
ename  true undefined #0.002	VOOPOPOP
ename  true undefined #0.02	SPPPOKSP
ename  true undefined #0/00	RPOPPJWO
ename  true undefined #0/000	VONPOPOP
ename  true undefined #01	OOPOQJXO
ename  true undefined #01size	POOPNLXP
ename  true undefined #02	POOOOKXP
ename  true undefined #02size	PPOPNKYP
ename  true undefined #03	POOONMYO
ename  true undefined #05	VONPPOOO
ename  true undefined #exact	QOOOQDYV
ename  true undefined #unit	RNOONJ[O
ename  true undefined #w0	ONQOKOTT
ename  true undefined #w1	KOOPNPWQ
ename  true undefined #x1	PPPPNPSP
ename  true undefined #x2	OOOOMOWO
ename  true undefined #x3	OOOPNPUP
ename  true undefined a	NOOOTPPO
ename  true undefined chatter	PPPNVNNO
ename  true undefined chatter()	TQTOIPOO
ename  true undefined chatter(-	PVOOPONO
ename  true undefined chatter--	OOMOXOOO
ename  true undefined detail	MRNOYONO
ename  true undefined detail()	NSPOTOOO
ename  true undefined detail(-	OSPOUNNO
ename  true undefined energy	OPPOPLK[
ename  true undefined figure	ONQPUPOP
ename  true undefined food()	PVONTNNN
ename  true undefined food(-	OSPNTNNO
ename  true undefined food-)	MXRNQNNN
ename  true undefined food--	OUSOONNO
ename  true undefined food1	NOROVONO
ename  true undefined food2	PPQNVNNN
ename  true undefined measure	QNPOPOUO
ename  true undefined measure()	RSNOUMMO
ename  true undefined measure(-	NVOORONO
ename  true undefined measure--	NNOOYOOO
ename  true undefined seller	UJPOSPOO
ename  true undefined seller(-	NXNOOOOO
ename  true undefined unknown2	OQPOUOOO
ename  true undefined unknown3	PTPPRNNN
ename #0.00 true before #02	NPPPPUMP
ename #0.00 true before #exact	PPPPOZGP
ename #0.00 true before food(-	PJOPVPPP
ename #0.00 true before food-)	OMKPZOPP
ename #0.02 true before #0.02	NPPPOUOP
ename #0.02 true before #02	OPPPOVLP
ename #0.02 true before #exact	PPPPPXJP
ename #0.02 true before food-)	PLOPVPPP
ename #01 true before #01	PPPPOXIP
ename #01 true before #02size	PPPPPTLP
ename #01 true before #w0	OPOPPVLP
ename #01 true before a	LPPPPUPP
ename #01 true before chatter(-	QUPPKPPP
ename #01 true before detail	QRRPKPPP
ename #01 true before energy	PPPPOSSK
ename #01 true before food()	OZOOJPOP
ename #01 true before food(-	P\`JPHPPP
ename #01 true before food2	MQVPMPPP
ename #01 true before measure	POQPXNKO
ename #01 true before unknown2	LPPPUPPP
ename #01size true before detail	PPUPKPPP
ename #01size true before food()	ORNPQPPP
ename #02 true before #01	OPPPOXJP
ename #02 true before #02	UPPPNTJP
ename #02 true before #03	UPPPPQKP
ename #02 true before #unit	PPPPOXJP
ename #02 true before #w0	OPSPUPMM
ename #02 true before #w1	UPPPOLPP
ename #02 true before a	OPPPLWOP
ename #02 true before chatter	VQOPKPPP
ename #02 true before chatter(-	OUOPNOPP
ename #02 true before detail	UOTPIPPP
ename #02 true before energy	PPOPNNYM
ename #02 true before food()	PVNOOOOO
ename #02 true before food(-	OXMOOOOO
ename #02 true before food-)	NQPOUOOO
ename #02 true before food--	OLROVOOO
ename #02 true before food2	NSOPQPPP
ename #02 true before measure	QNUPUQGO
ename #02 true before seller	LTSPMPPP
ename #02 true before unknown3	OROPRPPP
ename #02size true before chatter	LPUPOPPP
ename #03 true before #03	QPPPPTLP
ename #03 true before #w0	RPPPSQJP
ename #03 true before detail	OJ\\PKPPP
ename #03 true before detail(-	P[KPKPPP
ename #03 true before food()	PWPPKPPP
ename #03 true before food2	NOWPMPPP
ename #03 true before measure	SOOPQSMP
ename #03 true before unknown1	SPPPNPPP
ename #05 true before #05	NPPPLWOP
ename #exact true before #01	OPPPOWLP
ename #exact true before #02	PPPPOVLP
ename #exact true before #03	NPPPVPMP
ename #exact true before #exact	OOPPOk:O
ename #exact true before #unit	PPNPOZIP
ename #exact true before chatter	IMPO^OOO
ename #exact true before chatter(-	OKOPXPPP
ename #exact true before detail	NHPN\`ONO
ename #exact true before detail()	NLKO_OOO
ename #exact true before detail(-	OHLO_OOO
ename #exact true before detail--	OMMO[OOO
ename #exact true before figure	SPPPMPPP
ename #exact true before food()	LCLMlNOO
ename #exact true before food(-	OEJOfOOO
ename #exact true before food-)	NKOO^ONO
ename #exact true before food--	OHMOaOOO
ename #exact true before food1	INOO_OOO
ename #exact true before food2	KKNNaONO
ename #exact true before food3	INNO\`OOO
ename #exact true before measure	OOMO\`LKO
ename #exact true before measure(-	PJOPYPPP
ename #exact true before unknown1	EOPO_OOO
ename #exact true before unknown2	OOZPJPOP
ename #unit true before #02	NPPPRWJP
ename #unit true before #05	LPPPWPNP
ename #unit true before #unit	OPOPO^GO
ename #unit true before #w3	OOPPVNOP
ename #unit true before aunit	OOOPOUNO
ename #unit true before chatter	ONUPOPPP
ename #unit true before detail	NOVPNPPP
ename #unit true before energy	PPPPOMYM
ename #unit true before food()	QRMOTOOO
ename #unit true before food--	ONNPWPOP
ename #unit true before food1	UOOPMPPP
ename #unit true before measure	WPSPNPJP
ename #unit true before unknown1	UQOPLPPP
ename #unit true before unknown3	SKSPPPPP
ename #w0 true before detail	UPLRMPPP
ename #w0 true before food()	OUJPSPPP
ename #w0 true before food(-	PUJPRPPP
ename #w0 true before measure	NPOPQUMP
ename #w0 true before unknown3	WLNPPPPP
ename #w1 true before a	WPPPOJOP
ename #w1 true before chatter	TOOPPPPP
ename #w1 true before detail	QPSPMPPP
ename #w1 true before food()	OIVPSPPP
ename #w1 true before food2	QRRPKPPP
ename #w1 true before measure	TOPPPOMO
ename #w1 true before unknown2	XPKPNPPP
ename #w1 true before unknown3	UOPPMPPP
ename #w2 true before #w0	PPPPSRKP
ename #w2 true before chatter	XOQPKPPP
ename #w2 true before detail	SRQPJPPP
ename #w2 true before unknown2	WONOOOOO
ename #w3 true before chatter	SPRPLPPP
ename a true before #03	PPPPUNNP
ename a true before #exact	OPPPPKXO
ename a true before #unit	OOSPTOMP
ename a true before #w0	NPOPNTTM
ename a true before #w1	TPPPQOLP
ename a true before chatter	ZNMONOOO
ename a true before detail	UMMOSPPP
ename a true before detail--	ORRPMPPP
ename a true before energy	PRPPPQTI
ename a true before food-)	MRJO[OOO
ename a true before food--	OUMOROOO
ename a true before food2	XOLOPOOP
ename a true before measure	ROOORJVO
ename a true before unknown1	[OQPFPOP
ename a true before unknown2	WOOPLPOP
ename asize true before chatter	UPOPMPPP
ename asize true before detail	XNMPNPPP
ename asize true before unknown2	SPPPNPPP
ename aunit true before #05	NOPPVPNP
ename aunit true before #w1	NPPPOTOP
ename aunit true before #w3	OOPPNUOP
ename aunit true before chatter	ZMROKOOO
ename aunit true before detail	VNPOMPPP
ename aunit true before food()	QIPOYOOO
ename aunit true before food(-	ONQOTPPP
ename aunit true before food-)	PMROSPOP
ename aunit true before food1	WOPPKPPP
ename aunit true before food2	RMMPVPPP
ename aunit true before unknown1	TOOPOPPP
ename aunit true before unknown2	XOJOPPOO
ename aunit true before unknown3	TMNOSPOP
ename energy true before energy	PPPPPWJP
ename measure true before chatter	JOPOXPPP
ename measure true before detail	KMNO]POP
ename measure true before detail(-	PFNP^PPP
ename measure true before food()	MCKNiOOP
ename measure true before food(-	PEPP]PPP
ename measure true before food-)	NILP^POP
ename measure true before food1	KOOPXPPP
ename measure true before food2	KMMO^POP
ename measure true before food3	LMLP]POP
ename measure true before measure	LOOP[OLP
ename measure true before milk(-	PLOPXPOP
ename measure true before unknown1	KPOPXPPP
ename measure true before unknown3	WMQPKPPP
ename measure() true before food()	PUJPRPPP
epart  true after #exact	NPPPOIZP
epart  true after food()	OXUOEPPP
epart  true after food(-	PSPPNPPP
epart  true after food-)	OXPPHPPP
epart  true after food2	PPMPTPPP
epart  true before #exact	NPPPPUMQ
epart  true before #unit	POOPPXKN
epart  true before #w0	SPQPRKOQ
epart  true before #w1	YOOPNNMP
epart  true before a	TPPPRKPP
epart  true before chatter	JNQOZOOO
epart  true before detail	MKRPYPOO
epart  true before detail()	MMRPTPPP
epart  true before detail(-	OJUOTOOO
epart  true before food()	MB[NYOOO
epart  true before food(-	OFYOSPPP
epart  true before food-)	OLPOXOOO
epart  true before food2	KMROYOOO
epart  true before food3	NLVORPOP
epart  true before measure	MOXPUOJO
epart  true before unknown2	FOPP]PPP
epart  true before unknown3	LKTOWPOP
epart  true undefined #02	NPOPUONR
epart  true undefined #exact	SPOOOD[S
epart  true undefined #unit	NOOOOJTW
epart  true undefined #w0	POQOPPMU
epart  true undefined #w1	UPPPOPMP
epart  true undefined asize	RPPPPKSP
epart  true undefined aunit	UPOPPJTO
epart  true undefined chatter	YNQOLOOO
epart  true undefined chatter(-	OH]OOOOO
epart  true undefined detail	UKYPKOOO
epart  true undefined detail()	MMZOOOOO
epart  true undefined detail(-	OCcOOOOO
epart  true undefined detail--	POWPLPPP
epart  true undefined energy	PPOPPOJY
epart  true undefined figure	WOOONPOO
epart  true undefined food()	NBbMUOOO
epart  true undefined food(-	OBfOMOOO
epart  true undefined food-)	MMVOUOOO
epart  true undefined food--	OOOOVOPO
epart  true undefined food1	ONSORPOO
epart  true undefined food2	NM[NOOOO
epart  true undefined food3	KL\\OQOOO
epart  true undefined measure	MNROTISU
epart  true undefined measure(-	OH\\ONPPO
epart  true undefined seller	WNOPNPPP
epart  true undefined unknown1	]OMOIPOO
epart  true undefined unknown2	MONPXPPP
epart  true undefined unknown3	MH[OSOOO
epart #02 true before detail	QLTPOPPP
epart #02 true before food()	OJZPNPPP
epart #02 true before food(-	PF\\POPPP
epart #03 true before food()	PJUPQPPP
epart #exact true before #exact	OPOPP_EO
epart #exact true before #unit	PPNPPWMP
epart #exact true before detail	MPMPVPPP
epart #exact true before food()	PIRPVPPP
epart #unit true before #exact	PPPPPVLP
epart #unit true before food()	OMUPPPPP
epart #unit true before food(-	PKUPQPPP
epart #unit true before food3	OPNPTPPP
epart #w0 true before food(-	PKUPPPPP
epart #w2 true before food()	ONUPNPPP
epart a true before food()	ONQPSPPP
etalk  false before #exact	JPPPPXOP
etalk  false before #w2	OVPPPKPP
etalk  false before chatter	JWPPPPPP
etalk  false before chatter(-	IZPPNPPP
etalk  false before detail	KZOPMOPP
etalk  false before detail(-	H^NPNOPP
etalk  false before food()	=hROMOPO
etalk  false before food(-	CeNOMOPO
etalk  false before food2	KXPPOOPP
etalk  false before food3	JSTPOPPP
etalk  false before measure	ESPPN[PP
etalk  false before measure()	FQPPO[OP
etalk  false before measure(-	LVPPOPPP
etalk  false before unknown3	GZPPPPPP
etalk  true after food()	RVMOMPPP
etalk  true before #02	UPPPPOMP
etalk  true before #unit	OPPPPPVK
etalk  true before a	TOPPNMTP
etalk  true before chatter	]NLTFPOO
etalk  true before detail	XNORJPPP
etalk  true before food()	SH\\RGPOO
etalk  true before food2	XNQMLPPP
etalk  true before food3	TMQRLPPP
etalk  true before measure	WPOPONOO
etalk  true before unknown3	VNNOOPPP
etalk  true undefined #0/00	NNNOOPXO
etalk  true undefined #00	VNOOOOOO
etalk  true undefined #03	UOOOOMRP
etalk  true undefined #04	YMQONKRO
etalk  true undefined #05	TLPONNPU
etalk  true undefined #exact	UOOOPTFT
etalk  true undefined #unit	ONNOOTSP
etalk  true undefined #w0	LNNOOPVS
etalk  true undefined #w1	KOOOOSUO
etalk  true undefined #w2	MKOOOUWO
etalk  true undefined #w2size	MOOOPRTP
etalk  true undefined aunit	MNOOOSUQ
etalk  true undefined chatter	\`NLTIMNN
etalk  true undefined chatter()	WLOOPPOP
etalk  true undefined chatter(-	UOPOOOOO
etalk  true undefined detail	\\LPPKOOO
etalk  true undefined detail()	UOOPOPPP
etalk  true undefined detail(-	QMVRMOOO
etalk  true undefined energy	QNOOONNW
etalk  true undefined food()	YPUTEMNN
etalk  true undefined food(-	QPURKOOO
etalk  true undefined food-)	[NQRFOOO
etalk  true undefined food--	VOPPLPPP
etalk  true undefined food1	_JQNLNON
etalk  true undefined food2	]LPRINOO
etalk  true undefined food3	[LRQJNOO
etalk  true undefined measure	[PNOLKRO
etalk  true undefined measure()	XNOONMQO
etalk  true undefined seller	WNOOOOOO
etalk  true undefined unknown1	_ONNMMNN
etalk  true undefined unknown2	\`LOPLNNN
etalk  true undefined unknown3	_DTRMNNN
etalk #01 true after food()	NWJRPPPP
etalk #01 true after food(-	OVKPPPPP
etalk #01 true after measure	IPPPOPYP
etalk #01 true before #02	VPPPPKPP
etalk #01 true before chatter	UPOOMPPP
etalk #01 true before detail	SPOPOPPP
etalk #02 true after #02	WPPPPPIP
etalk #02 true after #exact	PPPPPKUP
etalk #02 true after food3	JSQSOPPP
etalk #02 true before #01	TPPPPPMP
etalk #02 true before #exact	QPPPPMSO
etalk #02 true before aunit	UPPPPKPP
etalk #02 true before detail	YOMOMPOP
etalk #02 true before food()	WIVNMPOP
etalk #02 true before food-)	WPOPKPPP
etalk #02 true before food2	XMOPMPPP
etalk #02 true before measure	TPSPOOMP
etalk #02 true before unknown3	ZNLOOPOP
etalk #03 true before food()	[MNLNPPP
etalk #exact false before detail	PVNPMPPP
etalk #exact false before food()	OXNPLPPP
etalk #exact true after chatter	JOQWOPPP
etalk #exact true after food()	LOJ\`MPOP
etalk #exact true after food1	KOSSPPPP
etalk #exact true after food2	LPOVPPPP
etalk #exact true before a	VPPPPLOP
etalk #exact true before aunit	YPPPPLKP
etalk #exact true before chatter	WONQLPOP
etalk #exact true before detail	MMYONPPP
etalk #exact true before detail()	QMTPNPPP
etalk #exact true before detail(-	PH[POPPP
etalk #exact true before food()	OEaQKPOP
etalk #exact true before food(-	PJXPOPPP
etalk #exact true before food2	TMUOLPPP
etalk #exact true before food3	LK\\POPPP
etalk #exact true before measure	ZPOPNNJP
etalk #exact true before unknown2	KPWPOPPP
etalk #exact true before unknown3	KOVPPPPP
etalk #unit false before detail	XJOPOPPP
etalk #unit false before food()	OWNONPPP
etalk #unit false before food(-	OWLOOPPP
etalk #unit true after #03	WPPPOOKP
etalk #unit true after detail	UPKPOPPP
etalk #unit true after food()	SQNOOPPP
etalk #unit true after food(-	OUMPPPPP
etalk #unit true before #unit	WPPPPPJP
etalk #unit true before aunit	LPPPPVKS
etalk #unit true before chatter	TORNNPPP
etalk #unit true before food()	TNQONPPP
etalk #unit true before food(-	UQKPOPPP
etalk #unit true before food-)	UPPPLPPP
etalk #unit true before measure	XPOPORHP
etalk #unit true before unknown2	VOOPOPOP
etalk #w0 true after #w0	WPPPPPJO
etalk #w0 true after food()	QPLSPPPP
etalk #w0 true before #w0	TPPPPMPO
etalk #w0 true before aunit	POPPPKWP
etalk #w0 true before food()	LPSSOPPP
etalk #w1 false before food()	NUNPPPPP
etalk #w1 true after measure	LPPPPOVP
etalk #w1 true before chatter	UOOPNPPP
etalk #w1 true before food()	QJXOOPPP
etalk #w1 true before measure	UPPPOOMP
etalk #w2 false before food()	MZNOMPPP
etalk #w2 false before food(-	OTPPMPPP
etalk #w2 false before measure	MOOPNYOP
etalk #w2 true after #w2	UPPPPPKP
etalk #w2 true before #w2	WOPPPOLP
etalk #w2 true before chatter	UOOONPPP
etalk #w2 true before food()	YONNNPPP
etalk #w2 true before measure	XPOPOOLP
etalk #w3 true before #w3	VPPPPOLP
etalk a false before a	ZPPPPFOP
etalk a false before food()	G\\POOPPP
etalk a true after measure	GPPPOO[P
etalk a true before #exact	OPPPPNTP
etalk a true before #unit	UPPPPPMN
etalk a true before #w0	KOOPPTSP
etalk a true before #w2	WPOOPOMP
etalk a true before #w3	VPOOOQLO
etalk a true before asize	LPPPPNVP
etalk a true before chatter	^ONMKOOO
etalk a true before detail	UNSOMPPP
etalk a true before detail()	XKOPOPPP
etalk a true before detail(-	LNYPNPPP
etalk a true before food()	_JRMJPOP
etalk a true before food(-	PJXQNPPP
etalk a true before food-)	XNOPKPPP
etalk a true before food1	XONOMPOP
etalk a true before food2	\\NMNKPOP
etalk a true before food3	VOOOOPOO
etalk a true before measure	SPQPNNRO
etalk a true before unknown2	[OMONOOO
etalk a true before unknown3	]KMONPOO
etalk asize true before measure	WPPPPOKP
etalk aunit false before detail(-	OVMPOPPP
etalk aunit false before food()	I^MNOPPP
etalk aunit false before food(-	MWNPOPPP
etalk aunit false before measure	MOPPNWPP
etalk aunit true before #w1	WPPPPOKP
etalk aunit true before #w2	MPPPPVNP
etalk aunit true before chatter	VOSMLPPP
etalk aunit true before energy	NPPPPPUN
etalk aunit true before food()	XKROMPPP
etalk aunit true before food(-	QRQONPPP
etalk aunit true before food-)	UOPPMPPP
etalk aunit true before food2	WLSOKPPP
etalk aunit true before food3	UNOOOPPP
etalk aunit true before measure	^POPNOGP
etalk aunit true before unknown1	SPPPOPPP
etalk aunit true before unknown2	XOMONPOP
etalk aunit true before unknown3	WMNOPPPP
etalk measure true after chatter	LOVPOPPP
etalk measure true after food()	RQKSOPPP
etalk measure true before food()	MLYPOPPP
etalk measure true before food(-	RJUPOPPP
eundefined  true undefined chatter	WPOPOMPO
eundefined  true undefined detail(-	RROPONPP
eundefined  true undefined food()	SUNONNPO
eundefined  true undefined food3	OUOPONPP
eundefined  true undefined seller	QTPPOMPO
ewhole  true undefined #02	TPPPPISP
ewhole  true undefined #exact	WPPPPJPP
ewhole  true undefined chatter	]MMOLPOO
ewhole  true undefined detail	YMKPOPPP
ewhole  true undefined food()	SRMPNPPP
ewhole  true undefined food1	UOPPMPPP
ewhole  true undefined food2	VMOPNPPP
ewhole  true undefined food3	WMOPNPPP
ewhole  true undefined measure	PPPPNPH\\
ewhole  true undefined measure()	OPPPNOJZ
ewhole  true undefined unknown3	ZHOPPPPP
f  false #0.002	UOOPOPOP
f  false #0.003	VOOPNPOP
f  false #0/00	OOPOMOTR
f  false #0/000	WOOONPOP
f  false #01	OPPOOOUP
f  false #01size	OPPPNNVP
f  false #02	QOPOPNSP
f  false #02size	PPPPNNVP
f  false #03	QOOORLSP
f  false #exact	QONONLYQ
f  false #unit	ONPOMOXP
f  false #w0	POPOOKUU
f  false #w0size	RPOOOLUP
f  false #w1	WONOOKTP
f  false #w2	TNOOQNRO
f  false #w2size	OPPPPKWP
f  false #w3	SONNSLSO
f  false #w5	YOOOOONO
f  false #x1	ONOPMPWP
f  false #x2	MOOOMOVR
f  false #x3	OOOPMPVP
f  false a	UOOOSHRO
f  false asize	TPOOOKTP
f  false aunit	PONONOVR
f  false chatter	YLOOVNMN
f  false chatter(-	RKRQTONO
f  false chatter--	NNQN[NNO
f  false detail	TITRTOMN
f  false detail()	OLSOWONO
f  false detail(-	NITQXONO
f  false detail--	NMRNZNNN
f  false energy	OPPOOO\\H
f  false figure	SMPOTOOO
f  false food()	SERQ]NMN
f  false food(-	PFTQYONO
f  false food-)	OPNMcMKL
f  false food--	NPON\\NMN
f  false food1	WLPNUNMN
f  false food2	TKNP[NMN
f  false food3	RMPOXNMN
f  false measure	QNONXISO
f  false measure()	RMMNVKSQ
f  false measure(-	RLPOVOOO
f  false measure--	ONMOZONO
f  false milk()	OOOPUPOP
f  false milk(-	OMOPXOOP
f  false milk-)	ONOOWOOO
f  false seller	YMPOOONO
f  false seller()	YOOOLOOO
f  false unknown1	XNPNSNMN
f  false unknown2	UMPOVOMN
f  false unknown3	UIPQWOMN
f  true #0/000	YJPPPMPP
f  true #0/002	ZIPPPNPP
f  true #01size	NNPPPVPP
f  true #03	SOPPOQOP
f  true #04	QMPPOVOO
f  true #05	TMOPONOT
f  true #exact	WNPPPSKO
f  true #unit	QOOOOVMO
f  true #w0	SRPPPRNL
f  true #w0size	NMPPPVOP
f  true #w1	SMPPPSNO
f  true #w2	POPPPSNR
f  true #w2size	MOPPPUOP
f  true aunit	QNOOOVOO
f  true chatter	YPOONMOO
f  true chatter(-	TPPPOMPP
f  true detail	VTNPMMPO
f  true detail(-	TRNOONPO
f  true energy	PLOPONI^
f  true food()	XVLNNMOO
f  true food(-	UWMONLOO
f  true food-)	WOPPLOPP
f  true food--	VOPPLPPP
f  true food1	RTOPOMPO
f  true food2	SUOONMPP
f  true food3	VQNPNNPO
f  true measure	UQOONPNO
f  true measure()	SSPPPLPP
f  true seller()	H[PPPNPP
f  true unknown1	WPOOOMOO
f  true unknown2	UQOOOMPO
f  true unknown3	UROOOMOO
f and false #01	MPPPOTRP
f and false #02	NOOOOUQO
f and false #03	ROPPOSNP
f and false #04	NOPPNVPP
f and false #exact	NONPO\\KO
f and false #unit	OONOO\\LN
f and false #w0	NONONWNR
f and false #w2	MNOONWTO
f and false a	SOOOMTPO
f and false asize	NPOPOWNP
f and false aunit	SNOONVNO
f and false chatter	VPROMNOO
f and false chatter(-	ONSOTOOO
f and false detail(-	OQOOTOOO
f and false energy	ORPPNUOM
f and false food()	NSRPRNNN
f and false food(-	OQPPTOOO
f and false food-)	OOQNXNNO
f and false food--	NOMOZNOO
f and false food2	ONWOOOOO
f and false food3	ONSOSOOO
f and false unknown1	YNPOLOPP
f and false unknown3	QNUOOOOO
f and true food()	WOMOOPPP
f and true food-)	UOOONPPP
f and true unknown3	TNOPPPPP
f colon false #01	SPOPSKQP
f colon false #02	PPOPOOTP
f colon false #exact	OPOOPLVQ
f colon false aunit	PPPPPKUP
f colon false chatter	VOROMOOO
f colon false chatter(-	PLVPOPPP
f colon false detail	OMUOSPOO
f colon false detail(-	OK[PMPPP
f colon false energy	OPOOOMZL
f colon false food()	OI]OPOOO
f colon false food(-	OKUOSPOP
f colon false food3	PNOOVPOO
f colon false measure	VPQPMMPO
f colon false measure(-	PLVPOPPP
f colon false seller	LONPXPOP
f colon false unknown3	PLWPOPPP
f colon true #03	WOPPPLOP
f colon true #04	TOPPOOPP
f colon true a	MPPPPSPP
f colon true detail	MUNPPPPP
f colon true energy	UOPPPNLS
f colon true food()	O[JOOPPP
f colon true food(-	PVLPOPPP
f colon true food2	VNOPOPPO
f colon true unknown3	UKPPPPPP
f comma false #0/00	MONOOTQS
f comma false #02	LOOOORTR
f comma false #05	WPOOOPNO
f comma false #exact	NOOOOSRR
f comma false #unit	PNOONPUR
f comma false aunit	ONOONOWQ
f comma false chatter	YLSNONNN
f comma false chatter(-	MZSOKONO
f comma false detail	PNWOQONO
f comma false detail(-	PUSOMOOO
f comma false energy	NOOOOWUK
f comma false figure	VNOPNPPO
f comma false food()	PTXMMNNN
f comma false food(-	OWTOLONO
f comma false food1	VNPOPOOO
f comma false food2	ONUNSONO
f comma false food3	MPWOQONO
f comma false measure(-	OUROMOOO
f comma false seller(-	NYNONOOO
f comma false unknown1	TNPOQOOO
f comma false unknown2	UOUOLOOO
f comma false unknown3	STSOLONO
f comma true #exact	WPPPPJPP
f comma true #unit	OOPPPTOP
f comma true #w0	NOPPPWOM
f comma true a	MPPPPTPP
f comma true aunit	NOPPPVOP
f comma true chatter	WMOOOOOO
f comma true detail(-	NVMPOOPP
f comma true energy	SOPPPNLS
f comma true food()	OWLOOOPP
f comma true food(-	QXLONOOO
f comma true unknown1	UNPPOOPP
f comma true unknown3	UKPPPPPP
f line false #02	XOOOONMO
f line false #exact	OOPPO[JO
f line false #unit	SNOPPUKO
f line false aunit	NOPPPVOP
f line false chatter(-	NWQOMOOO
f line false detail	QUNPLPPP
f line false detail()	NVOPNPPP
f line false detail(-	OZOOLOOO
f line false food()	NZPOLOOO
f line false food(-	O\\NOLOOO
f line false food3	UTMOLPOO
f line false measure	ROOPOTMO
f line false measure(-	OVNPOPPP
f line false seller(-	OVOOOOOO
f line false unknown3	PXNONOOO
f line true food()	NUMPOPPP
f stop false #exact	NOPPPOWN
f stop false #w0	MOOOOPVQ
f stop false aunit	NPPPPUNP
f stop false chatter	ZLROLOOO
f stop false chatter(-	OZMOMOOO
f stop false detail(-	NXOONOOO
f stop false energy	PPPPPTLQ
f stop false food()	O[NNNOOO
f stop false food(-	O[MOMOOO
f stop false food3	[NKONPOO
f stop false unknown1	UOOOPOOO
f stop false unknown2	SNUOMPOO
f stop false unknown3	RUMONOOO
f stop true #01	MPPPPUOP
f stop true #w2	NNPPOWOP
f stop true a	OPPPPSPP
f stop true aunit	LOPPPWOP
f stop true chatter	YLOOOOOO
f stop true food()	OUNPOPPP
f stop true food2	XMNPOOPP
f with false #01	OOOPOWMP
f with false #02	TONPPSMP
f with false #03	TOOOOSMO
f with false #05	VOOPNPOO
f with false #exact	NOOOOZKO
f with false #unit	UOMOO[IN
f with false a	WOOOQLOO
f with false aunit	UNNOOTMO
f with false chatter	ZKSNONNN
f with false detail	OQTNRNOO
f with false detail()	RPXOKOOO
f with false detail(-	OPXOONOO
f with false figure	WNOONPPO
f with false food()	QP[MPMMM
f with false food(-	NQYNNNON
f with false food-)	LQRNXNNN
f with false food--	OSOOTOOO
f with false food1	VNTOMOOO
f with false food2	TNYNMNNN
f with false food3	TOWOLNOO
f with false measure	ZMSONPLN
f with false measure(-	OMVOQOOO
f with false seller	WNQOMOOO
f with false unknown1	WQNONOOO
f with false unknown3	ZJUNLONO
f with true #w1	MPPPPUOP
f with true chatter	XNOONOOO
f with true detail	VQLOOOOO
f with true detail(-	SSMPOOPP
f with true food()	ZRHOOOOP
f with true food(-	OWLPOPPP
f with true food1	XNNONOPP
f with true food2	VQNOOOOO
f with true food3	WNNPOOPP
f with true measure	UPPPOOOP
f with true unknown1	WOOONOOO
f with true unknown2	XONOOOOO
f with true unknown3	^KNONOOO
f#0.00  false food()	PTMPOPPP
f#0.02  false food()	PTNPOPPP
f#0/00  true unknown3	VJPPPPPP
f#01  false food()	MRVONPPP
f#01  false food2	NVMPOPPP
f#02  false food()	ONXONOOO
f#02  false food3	OKWPOPPP
f#02  false unknown3	MQSPPPPP
f#02  true chatter	LTPPPPPP
f#02  true detail	JWPPOPPP
f#02  true detail()	KUPPPPPP
f#02  true food()	OVMPOPPP
f#02  true unknown2	KUPPPPPP
f#02  true unknown3	MSPPPPPP
f#03  true detail	JVPPPPPP
f#03  true unknown3	KVPPPPPP
f#04  true chatter	TMPPPPPP
f#05  false unknown3	NTPPOPPP
f#exact  false food()	OTTOMOOO
f#exact  false measure()	OVOOOPOO
f#exact  false seller(-	OTOOOOOO
f#exact  false unknown3	KYPOOOOO
f#exact  true #02	MNPPPUPP
f#exact  true #w2	PUPPPLPP
f#exact  true chatter	LUPPPPPP
f#exact  true detail	LXOPNPPP
f#exact  true detail(-	K[MPNOPP
f#exact  true food()	MZLPOOPP
f#exact  true food(-	LTSPOOPP
f#exact  true food2	JZOPOOPP
f#exact  true food3	KXNPOPPP
f#exact  true measure	OOOPOVOO
f#exact  true measure()	PLPPPUPP
f#exact comma true detail	UKPPPPPP
f#exact comma true food()	UKPPPPPP
f#unit  false food()	ORVOLOOO
f#unit  false food-)	LVPPNPPP
f#unit  false food2	MQVPNPPP
f#unit  false measure	PSQPPLPP
f#unit  false unknown3	NUOPOPPP
f#unit  true a	VPPPPJPP
f#unit  true food()	J\\MPOOPP
f#unit  true food(-	NWMPOPPP
f#unit  true food3	IVRPOPPP
f#unit  true measure	PTOPONPP
f#unit  true seller	JXPPPOPP
f#w0  false a	ZPPPPFOP
f#w0  false detail	TONPOPPP
f#w0  false detail(-	PWKPOPPP
f#w0  false food()	MQXOLPPP
f#w0  true detail	KUPPPPPP
f#w0  true unknown3	LUPPPPPP
f#w1  false food()	KYOOOPPP
f#w1  true chatter	SMPPPPPP
f#w1  true detail()	VKPPPPPP
f#w1  true food()	LXOOOOPP
f#w1  true food(-	LWNPPPPP
f#w2  false food2	WLOPOPPP
f#w2  false food3	MOVPOPPP
f#w2  false unknown3	VKPPPPPP
f#w2  true food()	NUNPPOPP
f#w2  true food(-	IYOPPPPP
f#w2  true measure	VOPPOLPP
f#w2 comma true food()	TLPPPPPP
f#w3  true food()	LTPPPPPP
fa  false chatter(-	NVOPOPPP
fa  false detail(-	OWLPOPPP
fa  false food()	IeIOLPOO
fa  false food(-	O]IOMPOO
fa  false food3	KWQPOPPP
fa  false measure	MOOPLYOP
fa  false unknown3	OUNPOPPP
fa  true #w2	OVPPPKPP
fa  true chatter(-	LWOPOPPP
fa  true detail(-	NXMPPOPP
fa  true food()	G^NPOOPP
fa  true food(-	OWNONOOO
fa  true measure	EQPPP[PP
fa  true measure()	HRPPOXPP
fasize  true detail	SMPPPPPP
faunit  false chatter	VONPNPPP
faunit  false detail	TSMPMPPP
faunit  false detail()	QSOOOPPP
faunit  false detail(-	PYNOLOOO
faunit  false food()	KZRNMOOO
faunit  false food(-	NVRONOOO
faunit  false food2	QVLPOPPP
faunit  false food3	NXLPOPPP
faunit  false measure	MUNPOSOP
faunit  false unknown2	[LMOOPOO
faunit  false unknown3	LWNPOPPP
faunit  true #02	PTPPPLPP
faunit  true detail(-	LWNPPPPP
faunit  true food()	OXNONOPP
faunit  true food(-	OUOPOOPO
faunit  true unknown2	NTPPPPPP
faunit  true unknown3	WJPPPPPP
faunit comma true detail	VJPPPPPP
fenergy  false food()	NVNPNPPP
fmeasure  false food()	OTPPNPPP
fmeasure  false measure	PNPPOVNO
fmeasure  false measure()	POPPPVMO
fmeasure  true food()	I]KPOPPP
fmeasure  true measure()	PMPPPUPP
fmeasure  true unknown3	KUPPPPPP
g#0/002 name 	PPKPVPPP
g#01 name 	JNPPYPNP
g#02 name 	NFNP_PPP
g#03 name 	PKOPYONP
g#04 name 	LLNP[PPP
g#05 name 	ILOP\\PPP
g#unitcup name 	PLMPWPPP
g#unitfinger name 	RKOQPOTP
g#unitpot name 	PMOPUPPP
g#unitpump name 	PONPUPOP
g#w0half name 	NMOPXNOP
g#w2 name 	CLNPcPPP
g#w3 name 	JMOP[PPP
g196 name 	PNKPWPPP
g60 name 	NNNPVPPP
g^ part 	ONQPTNQO
g^ undefined 	a\`FJEXFL
g^ undefined and	bQKNLNMN
g^ undefined colon	ZZGNLQKO
g^ undefined comma	U^HMKUKN
g^ undefined in	bSKNLJMN
g^ undefined line	WTLONMLS
g^ undefined on	[UINKRMN
g^ undefined on ,	RULPOOPP
g^ undefined stop	T^IMJUMM
g^ undefined with	\\VGMJTMN
gadobo name 	RSJPROPP
gadobo name with	PLPPTPPP
gaffogato name comma	PMSPPQPP
gaffogato part 	ONWPMPPP
gafter name 	NNPPUPPP
gair fried name 	LPPPUPPP
gair name 	LOMPYPPP
gaiyu name 	MPUPOMSP
galbap name 	XPNPNPMP
galbap name in	VONPNPPP
galmond name 	SJOOQQRP
galmond name comma	PSQPLPPP
galphonso name 	PMOPUPPP
galpro name 	NPVOMPPP
gamericano name 	SSPPJQNO
gamericano name and	UMNROMPP
gamericano name comma	TOOPNQOP
gamericano name with	TUHPOPPP
gamti name 	RTPPKPPP
ganmitsu name with	OLVPPPPP
ganmitsu part 	MOZPKPPP
ganna name 	PVOPKPPP
ganpan name 	PSSPJPPP
gantipasti name 	PNVPNOOP
gapple name 	TTMOONPO
gapple name colon	OPNPQMUP
gapple name comma	UNOPPOOP
gapple name on	VOOPONPP
gapple name with	RVLONOOO
gapricot name 	TOPOVOIP
garepa name with	NMYPMPPP
gasahi name 	LOKP]OOP
gasparagus name 	QYMPLPNP
gasparagus name and	MUOPOPPP
gasparagus part 	KPPPVPPP
gavocado name 	MUKPQMVO
gavocado name and	QTNPMMSP
gavocado name comma	NMUPNRPP
gavocado name on	MNNPTTNP
gavocado name with	PXIPOPPP
gayam name 	OOOPUPPO
gbaby part 	QLTPORNP
gbacon name 	PPMPTMRP
gbacon name and	PUOPONPP
gbagel name 	ZRQNIMQN
gbagel name comma	VNPPMPPP
gbagel name with	RROPNPPP
gbagel part on	LKUPPTPP
gbagel part with	PVKPOPPP
gbaguette name 	WPOQJOQN
gbailey part 	SPNPPPMS
gbajji name 	RNQPMMUP
gbakar name 	QQSPKPPP
gbake name 	QOVPKPPP
gbake part 	PPUPKPMS
gbaked name 	INNPZORP
gbaleada part 	RNUOKPPP
gball part 	RNSPMPPP
gbanana name 	UTKONPOP
gbanana name and	UPMPNQPP
gbanana name colon	PSOPNNSP
gbanana name comma	RTOPKQOP
gbanana name on	VOPPOOMP
gbandung part 	PPKPUPNR
gbao name 	QOSPMSMP
gbao name and	PWPPIPPP
gbar name 	TMXOKQOM
gbar name and	MUNPOSNP
gbar name comma	QKVPNNSP
gbar name with	OJPPWPPP
gbar part 	ROKOWOOP
gbarebell name 	UPWPHMPP
gbarebell part 	WONPPNNP
gbarra name and	PVPPJPPP
gbasil name 	PSNPOPPP
gbaskinrobbin name 	IPPPXPPP
gbaskinrobbin part 	HPOPYPPP
gbath name 	PTOPLPPP
gbath name with	PWJPPPPP
gbatter name 	PLOPUPPP
gbean name 	MQLPUSLR
gbean name and	SRLOQPOO
gbean name comma	KQOPUPQP
gbean name with	OTMPQQOP
gbean part 	OPQRNNSO
gbeef name 	LLMP\\QOP
gbeef name and	OHMP]PPP
gbeef name with	OQHPXPPP
gbeef part 	NPLPVPPP
gbeehoon name 	TUKPLQOP
gbeer name 	QQOORMRO
gbeer name and	OSOPNQPP
gbeer name comma	QRQPMNRO
gbelvita name 	PNOPOKYP
gben name 	LNRPUPPP
gbenedict name colon	PNSPPPPP
gbento name 	QNUQKPQO
gbento name with	PKUPPPPP
gbento part and	PJUPPTOO
gbento part comma	ONSPPPPP
gberry name 	PQNOPPMT
gbeurre part 	PPUPKPPP
gbhaat name 	TUKPLPPP
gbhaji name comma	PLOPUPPP
gbhakri name 	OTMPOLUP
gbibimbap name 	TLRRNOPP
gbibimbap name comma	UPNPNPPP
gbibimbap name with	OIXPOQPP
gbibimbap part 	QQTRIPPP
gbibimbap part comma	RSLPPPPP
gbingo name 	IPPPYPPP
gbira name 	NPMPWPOP
gbiryani name 	LPVPHPVO
gbiryani name colon	MOVPNPPP
gbiryani name with	PSMPPPPP
gbiryani part 	SOSPKPLT
gbiryani part and	NKWPPPPP
gbiscuit name with	QOMPSPPP
gbite name 	NQTPKRPP
gblack name 	PQMPTPOP
gblini name with	PVNPMOPP
gblintz name with	MOUPPPPP
gblizzard name 	PPVPIPQP
gblt name on	PMVPNPPP
gblt name with	SKSPOPPP
gblt part on	PNSPOPPP
gblueberry name 	VRKPPQMP
gboard part comma	PLTPPPPP
gboat name 	PKOPVPPP
gbob name 	OONPVOOP
gbodega part 	POWPKPPP
gbolognese part 	PLTPPROP
gbolognese part line	PJVPPPPP
gbone name in	OOLPWPPP
gboost name 	MOOPUPPP
gborscht part 	PPVPJPPP
gbournvita name with	PIWPPPPP
gbowl name 	RH_SDSNO
gbowl name colon	WKQONRMO
gbowl name with	NE\`POOPP
gbowl part 	PFTQVPPP
gbowl part and	NLUPPRPP
gbowl part colon	PKUPPPPP
gbowl part comma	SGZOOQNO
gbowl part line	PF[PPPPP
gbox name 	NNVPQNOP
gboy part 	PPUPLPPP
gbran name 	PVNPMOOP
gbratwurst name in	LSMPPTPP
gbread name 	OXMOLNRQ
gbread name and	NWNOMQOO
gbread name madewith	ONTPPPPP
gbread name with	QQJPUPPP
gbread part in	OLVPPPPP
gbreakfast part 	PPTPMPPP
gbreast name and	LXOPNPPP
gbreezer name 	SPSPJPPP
gbrew name 	RPSPMRMP
gbritannia name colon	MPOPXPLP
gbroccoli name 	RTLQLORP
gbroccoli name comma	RTPPJPPP
gbroccoli name with	PVKPOPPP
gbroth part 	MPNPVPPP
gbrowny name 	VNQPMPOO
gbrowny name comma	WPOPMNOP
gbrowny name with	PVKPOPPP
gbuchu name 	PVPPKPPP
gbuckwheat name 	OMQPTPQP
gbuckwheat part 	PUOPLOQP
gbuddha name 	EPPP[PPP
gbuldak name 	SMNMZOMP
gbulgur name 	MWOPMPPP
gbun name 	UUJPMPPP
gbun name comma	NPSPUNOM
gbun part 	PPLPTPPP
gburger name 	UPRSJNOP
gburger name and	PXMPKPPP
gburger name comma	USLPMQOP
gburger name on	UONPQNPP
gburger name with	QKVPOPPP
gburger part 	NOOPUPPP
gburger part comma	SLSPOROO
gburger part in	KNSPOTPP
gburrata name 	NXNPKMTP
gburrata name with	OWLPOPPP
gburrito name 	VOQQJNRO
gburrito name with	PGUPUPPP
gburrito part 	PNTRLOOP
gbutter name 	SSKORQLR
gbutter name and	LRMOUROO
gbutter name comma	OSOONQPO
gbutter name with	OSLPRPPP
gbuttermilk name 	QPSPKPPP
gcabbage name 	OUKPOSOP
gcabbage name colon	PPLPUPPP
gcabbage name comma	IPVPQPPP
gcabbage name with	PLNPVPPP
gcaesar name 	PJNPXROP
gcaesar part 	PPQSMPPP
gcaf name 	NNOPUPPP
gcake name 	VNONMLVO
gcake name comma	SQLPSNPO
gcake name with	PVOPMOPP
gcake part 	SPNNQORP
gcalamari name 	RTNPNNQP
gcalzone name with	PLSPQPPP
gcamembert name 	SSNPMOSO
gcampur part 	PNUPMPPP
gcane name 	OOOPUPOP
gcanele name and	LRPPOTPP
gcanned name 	NMPPVPPP
gcannelloni name 	TQPPKPPP
gcantaloupe name 	RUNOKQOP
gcappuccino name 	WOSOLPMP
gcappuccino name with	ULPPPPPP
gcappuccino part 	KOQPUPPP
gcaprese name 	ONVPMPPP
gcapricciosa part 	POSPNPPP
gcaramel name 	LKKP^PPP
gcarbonara name 	MRQPNOSP
gcarbonara part comma	PMSPPPPP
gcardamom name 	MMPPVPPP
gcarrot name 	UMKPTQOP
gcarrot name colon	PPTPMPMS
gcarrot name comma	OQLPTROP
gcarrot name with or	MPPPTPPP
gcart part 	PPTPLPPP
gcarvery name with	PKVPPPPP
gcashew name 	YLLONOSO
gcasserole name with	PJTPRPPP
gcauliflower name 	SLLPUPQP
gcauliflower part comma	NPVPMPPO
gcava name 	PONOSOSP
gcelery name 	NRMSPQOP
gcelery name with	MUKPTPPP
gcemita part 	OPMPTPNR
gcereal part 	PRHPVPPP
gcevich name 	PQTPLRNP
gcha name with	VIQPPPPP
gchaat name 	SITPOQNP
gchaat part 	NOTPNQPP
gchai name 	TPTPJQNP
gcham part 	PTJPRQPP
gchapati name 	PXNPIORP
gchapati name with	PTMPPPPP
gchawal part line	PLTPPPPP
gchawanmushi name with	OLUPPPPP
gcheddar name and	QIOPWPPP
gcheddar name with	NUMPPQPP
gcheese name 	PPKOVMSO
gcheese name and	PNMOWOQP
gcheese name line	OXKOOROO
gcheese name on	SJRPSOPP
gcheese part 	RNLPTPQP
gcheese part on	MLUPNTPP
gcheeseburger name 	MQXQJPOP
gcheeseburger name and	LSOPNUOP
gcheeseburger name comma	PPMPUPOP
gcheeseburger name with	TNRPONPP
gcheeto name 	MOLPXPPP
gchef name 	PLLPXPPP
gchendol name with	PKVPPPPP
gcherry name with	NMVPPPPP
gchicken name 	KRIQXQQP
gchicken name and	KQLOXQOP
gchicken name comma	NSIPVSNO
gchicken name with	OVIPRQOP
gchicken part comma	QOQPOKRS
gchicken part with	PTMPPPPP
gchickpea name comma	OULPQPQO
gchikuzenni name 	PSOPMPPP
gchikuzenni part 	PPQPOPKU
gchilaquile name with	PWIPPPPP
gchili name 	NLKP[RLS
gchili name with	OVKPQQPP
gchilla name 	PQPPPKUP
gchilla name with	PTLPPPPP
gchinese name 	NMPPUPPP
gchip name and	PTNOKSOO
gchip name with	OYLPMPPP
gchip part 	OPKPUPOS
gchip part and	POLPUPPP
gchipp name 	LPNPVPPP
gchirashi name 	VOQPMPNP
gchive name comma	PUMPNQOP
gchobani name 	ONLPVPPP
gchocolate name 	UKFPYPRO
gchocolate name and	PJORSRPP
gchocolate name colon	RQMPSPNP
gchocolate name comma	RPNPSOOO
gchocolate name madewith	OPKPWOPP
gchocolate name stop	OLNPWPPP
gchocolate part and	NNXPMPOP
gchoi name 	LTNPRPPP
gchop name 	LUPPNOSN
gchop name with	NXJPQPPP
gchop part 	NONPVPPP
gchow name comma	PJWPPPPP
gchow part 	KPVPPPPP
gchowder name 	UOQPLPOP
gchowder part 	OOUPLPPP
gchuka name with	UPPPNNPP
gchunk name 	MLWPPPPP
gchunk part 	PVPPJPPP
gchurro name 	QLORSNQP
gchurro name with	PTMPOPPP
gchutney name 	PYMPJQNQ
gciabatta name 	UQOPMPOP
gcinnamon name 	PJNPXQOP
gclam name with	POLPUPPP
gclaw name 	PORPLQRP
gclementine name 	WQNPHROP
gclementine name in	UPOPOOOP
gclif name 	MPOPVPOP
gclif name and	KTOPOSPP
gcluster name 	MPPPPPSP
gcocktail name 	OLVOPPPP
gcoco name 	OMPPVOOP
gcocoa name madewith	PNRPOPPP
gcoconut name 	PMNPUNRP
gcod name 	OVMPOOQP
gcod name with	OVIPRPPP
gcoffee name 	STTNIPPP
gcoffee name with	PRNOQQOP
gcoffee part 	OONOVPQO
gcoke name 	WOLOOPQQ
gcoke name and	WPPPPJPP
gcold name 	NLOPWPPP
gcole name 	MNOPWPPP
gcoleslaw name 	RTNPLPPP
gcoleslaw name madewith	PNSPOPPP
gcombo name 	NOUPOPPP
gcongee name 	RVMPIPRP
gcongee name comma	QUMPMQOP
gconnoisseur name 	OOOPUPNP
gcooked name 	MHOP]PPP
gcooky name 	OPMOPOWP
gcooky name comma	NNMPYOPP
gcooky name with	SNMPUOPP
gcorn name on	ONOPVOOP
gcornflake name with	PWLPOPPP
gcorona name with	PSMPPPPP
gcostco name 	PLPPTPPP
gcourgetti name 	PWNPLPPP
gcouscous name 	PNTPOPKS
gcouscous part 	LTNPQPPP
gcrab name 	NKOPWOSP
gcrab name with	PVLPOPPP
gcracker name 	TPOONPOP
gcracker name and	OSOPLRQP
gcracker name comma	OSLPRPPP
gcracker name in	PTMPPPPP
gcranberry name 	PMOPUPPP
gcream name with	NWOPNPPP
gcream part line	PKUPPPPP
gcrepe part 	PPVPKPPP
gcrisp name 	VQSPHPON
gcrispbread name with	PULPPPPP
gcroissant name 	\\SNOJKOO
gcroissant name on	TPOPOOPP
gcrumble name 	LRORQRNP
gcrumble name comma	OWNPMPPP
gcrumble name with	PVKPOPPP
gcrumpet name 	UPOPKORP
gcrumpet name with	MYMPNQPP
gcucumber name 	OPLQUOPP
gcucumber name comma	OXLPNROO
gcucumber name with	LUNPPPPP
gcuisine name 	PMOPWNPO
gculture name 	PMMPXPNP
gcup name 	LLTPPRRP
gcupbap name 	POVPKPPP
gcupbap part 	WPKPOPPP
gcupcake name with	PLUPOPPP
gcurd name 	PLMPXPPP
gcurry name and	SRPPKPQP
gcurry name comma	ROHOYQOO
gcurry name line	OSNPPQPP
gcurry part 	ONVSMOOP
gcurry part with	ORNPPQPP
gcut name 	PMPPTPPP
gdaging name 	VPMPNNRP
gdahi name 	PTOPMPPP
gdaikon name 	PSOPNSNP
gdakgalbi name 	UOPPLPPP
gdakgalbi name with	LXNPMPPP
gdakgalbi part 	OPTPMPPP
gdal name 	RVNPKQOP
gdal name and	RRPPLPPP
gdal part and	PLUPPPPP
gdal part comma	PTLPPPPP
gdaliya name with	PMTPOPPP
gdanhobak name 	TPLPPMSP
gdanish name comma	KOOPTPTP
gdate name 	UJNOTLSP
gdate name with	PUMPOPPP
gdaveshotchicken name 	RNOPTLRP
gday name 	ONWPMPPP
gdaz name 	PLOPVPPP
gdeal name 	QPYPGPPP
gdeal part 	POMPUPPP
gdeal part comma	PKVPPPPP
gdecaf name comma	OOJPXPPP
gdecaf name with	PPLPUPPP
gdeopbap name 	WNOPMNPP
gdevil name on	MPPPTPPP
gdigestive name 	OSRPMPPP
gdiner part comma	PJVPPPPP
gdinner name with	PGZPOPPP
gdinner part in	PPNPSPPP
gdip name 	NTNPMSNS
gdog name 	UOQPMQMP
gdog part 	TOPPPNOP
gdogfish name 	LOPPVPOP
gdon name 	VOSPJNPP
gdon part on	PLUPPPPP
gdosa name 	VQQPJJTP
gdosa name with	RWIPOPPP
gdouble name 	LPRPTQNP
gdouble name comma	ONVPMSNP
gdouble part 	OORNQSOP
gdough name 	QMPPTPOP
gdoughnut name 	ZNOOJNQP
gdoughnut name with	PJUPRPPP
gdouhua name with	PVMPNPPP
gdr name 	NONPVPPP
gdressing name comma	MRKPVOQP
gdried name 	ONNPVPPP
gdrink name 	NPROOPRO
gdrink name colon	LPJP\\PPP
gdrink part 	PPLPTPPP
gdroetker name 	NMJP[PPP
gdrumstick name 	MSOPPORP
gdrumstick name and	NPMPVPPP
gdrumstick name comma	KPJO\\PPP
gdry name 	PKOOXPOP
gdumpling name 	VPNMMNTP
gdumpling name comma	UOKPPPRN
gdumpling name with	QXHPOPPP
gdunkin name 	PMOPWNPP
gdurian name 	WNOPMMSP
gedamame name 	QWLPLSMP
gedamame name in	IPWPPPPP
gegg name 	RUKOPPPO
gegg name and	PRMOSPOO
gegg name colon	NQNPOPTP
gegg name comma	TVLOJTOP
gegg name line	SWLPOONO
gegg name on	KQMPSTPP
gegg name stop	TQNONSNO
gegg name with	STJOPQPP
gegg part 	LNPPVQPP
geggplant name comma	LQQPSPPP
geggplant name with	PPKPVPPP
geggplant part 	LPSPRPPP
gehomaki part 	OPXPIPPP
geinspanner name comma	PMTPPPPP
gelite name 	POMPWMPP
gempanada part 	SNSPMNRP
genergy name 	ONUPLOSP
genergy part 	ONTPOPPP
gespresso name 	WOPPNMPP
gespresso name with	QVKPOPPP
gew name with	TSJPPPPP
gew part 	PPLPUPPP
gextra name 	PNPPYMMP
gezekiel name 	NNOPVPOP
gezme name 	NVPPLPPP
gfafda name 	PTPPLPPP
gfage name 	HQKP]NRP
gfah name 	OOUPMPPP
gfalafel name comma	RTMPMPPP
gfalooda name with	OJWPPPPP
gfalooda part 	OPUPLPPP
gfamous name 	JNOPZPPP
gfan name 	OKXPNROP
gfan part 	QMLQUPPP
gfashioned part 	NPTPOPOP
gfattoush name with	PLTPPPPP
gfeta name 	QKLPWOPR
gfever name 	LOPPUPPP
gfiber name 	OOPPZMKP
gfig name 	OOPPQNSP
gfigure name 	EMPP_POP
gfinger name comma	ORIPUORP
gfish name and	POOPSPPP
gfish name in	OPNPTPPP
gfish name with	PMNPVPPP
gfishcake name 	OUMPOQPP
gfishcake name with	PUKPPPPP
gfiveguy name 	PMOPXNOP
gflake name 	UPNPMPPP
gflake name in	SRNPPMPP
gflake name with	PWJPOROP
gflan name comma	ONMPVPQO
gflapjack name 	SQOOLMVO
gflatbread name madewith	PMTPPPPP
gflatbread part and	PLVPOPPP
gflip name 	OPUPLQOP
gfloat name with	PKVPPPPP
gfloss name 	PQLPSPPP
gflour name comma	LPRPSPPP
gfoam name 	PIOPXNRP
gfocaccia name 	SQNPNSMP
gfoo part 	POWPKPMS
gfrancomanca name 	MPPPVNOP
gfranky name with	OMUPPPPP
gfrappe name 	PPSPMPPP
gfrappuccino name 	QMSPLOTP
gfrazzle name 	ONMPVPPP
gfresh name 	OJNPYPPP
gfreshly name 	OMPPTPPP
gfried name 	MLNPZPOP
gfrittata name 	NUSPHPSP
gfrittata part 	PNUPNPPP
gfritter name 	USIPOPPP
gfrozen name 	OKOPWPPP
gfru name 	PNMPUPPP
gfruit name 	ILTPWOPP
gfruit name and	OMNPWPPP
gfruit name comma	RPLPWMPP
gfruit name with	OMNPXOPP
gfry name 	TUMPJMTQ
gfry name comma	NTKPRPPR
gfry name with	PTKPRPPP
gfry part stop	OPPPPOLW
gfu part 	KPUPQPPP
gfun name 	VQOPKNRP
gga part 	PNTSKPPP
ggai part 	UPMPOPOP
ggalette name 	MPUOOPPP
ggammon name 	QTPPJOQP
ggaraetteok name 	UOLPPNSP
ggarlic name 	PNOPTPPP
ggchicken name 	MRPPNSPP
ggelato name 	TNVPLPMP
ggelato part in	KSOPPTPP
gghee name 	TSOPIQOP
ggin name 	POMPTPPP
gginger name 	RJMPWQPP
gginger name comma	OTRPKPPP
gglory part 	PPVPJPPP
ggnocchi name 	XSMPPOJP
ggnocchi name comma	PTOPMORP
ggnocchi name in	NNWPMPPP
ggnocchi name with	MZJPNQPP
ggo name 	SOSPKPPP
ggo part 	WPOOOMPP
ggoguma name 	PTNPMPPP
ggold name 	NMOPVPPP
ggoldfish name 	PTRPKPPP
ggood name 	MNNPXPPP
ggoreng name with	LQOPPUPP
ggousto name 	POKPVPPP
ggozleme name 	ONVPMPPP
ggrade name 	PNPPVLPP
ggranola name 	TUKPKNRQ
ggranola name and	RSOPLPPP
ggranola name with	PXJPOPPP
ggrape name 	XMOONNRO
ggrapefruit name 	RQMRLPRP
ggreen name 	OPOOVOLR
ggreen name stop	MJPPYPPP
ggrey name 	PLMPYOOP
ggrey name with	PTLPPPPP
ggrilled name 	PLOPVPPP
ggrit name madewith	PPMPSPPP
ggs name 	MOOPWOOP
gguacamole name and	PWOPJPPP
gguan name 	PKOPVPPP
gguava name 	PLMPXPPP
gguava name with	OVMPNPPP
ggui name 	UOMPOMTP
ggum name 	PMUPNPPP
ggumbo name with	OKVPOPPP
gguo name 	MNVPOPPP
ggyro name with	NIYPPPPP
ggyro part 	NPSSKPPP
ggyudon name 	PPQPLNUP
ggyudon name with	PROPOPPP
ghaddock name 	PUSMLQOP
ghaggi name 	PTOPMPPP
ghaidilao name 	PPVPJPPP
ghaitai name 	MOOPUPPP
ghalloumi name 	RUMONPNR
ghalloumi name and	PNNPTPPP
gham name 	QOMPSPPP
gham name and	OINP[PPP
gham name comma	PRSPLPPP
ghash name 	PQTPKPPP
ghashbrown name 	RRNPLMUP
ghashbrown name comma	PRKPTPPP
ghazelnut name 	PKOPVPPP
gheinz name 	ONOPVOOP
ghellofresh name 	PNKPWPPP
gheytea name 	LLUOVONP
ghiyayakko name 	PUNPMSMP
ghobnob name 	TRNPNLRP
ghokke name 	PVPPJPPP
ghole name comma	PKUPPPPP
ghole name with	PVKPOPPP
ghole part in	NKXPOPPP
ghomemade name 	PMOPTPPP
ghoney name 	ONLOYPOQ
ghoneycomb name 	UONPNPPP
ghong name 	NNOPWPPP
ghorlick name with	PJVPPPPP
ghoroyoi name 	RLUPMORP
ghoroyoi part 	PTLPPPPP
ghot name 	NMOPYPNP
ghotcake name with	PVJPPPPP
ghotdog part and	PRKPSPPP
ghotdog part in	MMSPOTPP
ghsp name 	POWPKPQO
ghuevo name 	OONPXMPP
ghummus name 	SSMPMQPP
ghummus name and	OTOPQPOP
ghummus name comma	RUKPNPPP
ghummus name with	RUJPOPPP
ghusband name and	MOPPUOPP
gice name 	LQPPRPOR
gicecream name in	WOPPPJPP
gicecream name with	NVLPOQPP
giced name 	OLLPZPOP
gicing name 	UPPPOMPP
gidli name 	NOQPPKXP
gidli name madewith	PKVPOPPP
gidli name with	OYIPOPPP
gimmunity part 	PPVPKPPP
ginjera name 	MVOPNPPP
ginnout name 	MONPVPPP
ginside name 	PNOPWONP
ginstant name 	PKPPUPPP
gipa name 	WPOPNPLP
gipa name comma	UPMPOMSP
gjack name 	PQLPTPPP
gjagariko name 	PPXPHPPP
gjalebi name 	XONPLPPP
gjalna name 	PLNPUPPP
gjam name 	RTMPOQMP
gjam name comma	OSMPNTOO
gjambalaya name 	VOQPONNP
gjambu name 	NMOPUPPP
gjelly name 	MNTPRQOP
gjelly name and	PTPPMPPP
gjelly name comma	PPLPUQPP
gjelly name on	OPRPSLPP
gjelly part line	PMTPPPPP
gjerry name 	ONNPUPPP
gjerseymike name 	LPOPVPPP
gjianbing name 	NUPQMPPP
gjicama name 	MVPPMSNP
gjinro name 	INOPXPQP
gjjamppong part 	QNUPMPPP
gjjigae part 	PNWPKPPP
gjjimdak part 	MPSPPPMS
gjollof part 	MPOPUPPP
gjordan name 	OOOPUOOP
gjuice name 	OMSROORO
gjuice name and	OWMPNQPP
gjuice name colon	NPNPSNTP
gjuice name comma	LUMPSORP
gjuice name with	OE[PQQOP
gjuice part 	LMSPRPTO
gjuice part and	PIWPPPPP
gjuice part comma	OJXPOPPP
gk name with	OVLPOPPP
gkacang name 	SPNPOPPP
gkachori part 	WNMPOPPP
gkadha part 	OPWPJPPP
gkadhi name 	NVQPKROP
gkaisendon name 	TPQPKPPP
gkakigori name 	PPWPIPPP
gkale name 	QQMPSQMP
gkalguksu part 	PPSPMPMS
gkangkong name 	PSOPMPPP
gkari name 	PPOPKPVP
gkat name 	RLTPQPNP
gkatsu name 	OJPQWNQP
gkatsu part 	PPLPUPPP
gkazunori name 	PMPPVNNP
gkefir name 	RTOPMOPP
gkellogg name 	PPPPTPLP
gketchup name 	TQOPLPQO
gketupat name 	MQPSOSMP
gkfc name 	LMTPVOOP
gkhachapuri name comma	TMPPOPPP
gkhichdi name 	QTSPIOSO
gkhichdi name with	PVJPPPPP
gkid name 	JQOPPPVP
gkielbasa name 	PSPPMPPP
gkimbap name 	PPSQKKUP
gkimbap part 	QOSPNPPP
gkimchi name 	OXLPMPPP
gkingsmill name 	NOOPUPOP
gkinpira name 	OOSPMPMV
gkitkat name 	UNRPNOOP
gkiwi name 	TPPOKQRO
gkiwi name comma	URLPNOPP
gkofta name with	PSNPPPPP
gkombucha name 	SLWNLPPP
gkongguksu name 	TPRPJPPP
gkongguksu name comma	POTPMPPP
gkongguksu part 	PPJPVPPP
gkopi name 	NQLPVQOP
gkorean name 	OPNPSPPP
gkorma name colon	UPNPNPPP
gkueh name 	PMTPOPPP
gkueh name comma	OLVPNPPP
gkueh name with	PMTPPPPP
gkueh part 	QQNPQORN
gkun name 	NNYPKPPP
gkurkure name 	NMTPNPTP
gkwayteow name 	LPTQPPPP
gkwayteow name with	PKUPPPPP
gkwayteow part 	OPMPUPSM
glababdar name 	OQPPPUKP
glager name with	WPMPPMPP
glaksa name with	RIWPOPPP
glaksa part 	SOJPTPPP
glamb name 	JORPUPPP
glamb name and	QLOPUPPP
glamb name comma	OPLPTQPP
glarge name 	NNMPWQOP
glasagna name 	XQPPJMPP
glasagna name comma	TQKPPOQP
glasagna name with	RRIPRQPP
glassi name with	OIWPPQPP
glassi part 	OPKPVPOR
glassi part and	PKVPOPPP
glatte name 	YNVQDPOO
glatte name and	WOPPOKPP
glatte name stop	RQNPOPMS
glatte name with	VJUPNOPP
glatte part 	NPRPTNNP
glawson name 	NNOPVPPP
glay name 	MJLP]PPP
gleaf name 	MSNPQTMP
gleek name 	PLNPVOQP
gleek part 	MPPPSPKU
gleeuwen name 	NJQPVOSP
glemak name 	OPQSMPPP
glemon name 	MHPP[QPO
glemon name and	OMNPWPPP
glentil name 	ONQPSNQP
glesserevil name 	NOMPWPPP
glettuce name 	MVLPRQOP
glettuce name comma	QUMPMPPP
glight name 	PKPPVPPP
glime name 	RKOPWPMP
glindor name 	RMRONROP
glinguine name 	KRQONOUO
gllaollao name 	KPVPNOSP
gloaf name 	UPMPOOPP
glolly name madewith	LNVPOPPP
glontong name 	RRRPJPPP
glorraine name 	PRNPKPUP
gluckin name 	ONLPXPOP
gluwei name 	POUPLPPP
glychee name 	SONMSPPP
gmac name 	UPPLMPSP
gmac name and	OMOPVPPP
gmacaron name 	XQQPHOOP
gmacaron part 	OPKPVPPP
gmacchiato name 	MPWPLPQP
gmacchiato part 	RPVPKPNP
gmackerel name 	MTRPLQPP
gmackerel name and	PKOPVPPP
gmackerel name on	NUOPLRPP
gmadeleine name comma	KSPPPSPP
gmaggi name with	PWJPOQPP
gmakhani name 	NROPQULP
gmaki name 	QMOPSMSP
gmala name 	PMMPVPPP
gmalatang name 	NMZPKPOP
gmalatang part 	TOROPNOP
gmalteser name 	SPPPMPPP
gmamak name 	MPVPNPPP
gmanchurian name 	ONVPMPPP
gmandarin name 	MSNPNNVP
gmandu name with	PNSPPPPP
gmango name 	UMLQTOPO
gmango name comma	TRKPMNTP
gmango name with	NTNPPPPP
gmangu name 	PVKPOPPP
gmantou name 	ROPPNVLP
gmaple name 	PKOPVRNP
gmarg name 	VPMQMPPP
gmargherita name with	PJVPPPPP
gmarinara name with	PKVPPPPP
gmarksandspencer name 	LLOPYPPP
gmartini name 	SOQPOOPP
gmasala name 	OPOPQVLP
gmash name 	NSTPKSOO
gmash part and	PJVPPPPP
gmatcha name 	LLQQVOQP
gmatcha part 	RLRPOQPP
gmate name 	ONXPJPPP
gmatzo name 	MWOPMPPP
gmayonnaise name 	LNLPYPQP
gmayonnaise name with	OVLPPPPP
gmcdonald name 	OJOPZOOP
gmeal name 	PMUPNQPO
gmeal name on	VNNPPMPP
gmeal name with	PJVPPPPP
gmeal part 	PLVPOPNR
gmeatball name 	PQKPTORP
gmeatball name with	PWJPOPPP
gmeatball part 	OOMPUPPP
gmeatloaf name madewith	PPLPTPPP
gmee name 	MPURLPPP
gmee name with	TKRPOPPP
gmee part 	QNTQNOOP
gmeiji name 	NPOPXMNP
gmein name 	QOOSOROO
gmein part 	OOQPPPLT
gmelon name 	NTNPMOSR
gmelon name comma	QQKPTPPP
gmelt name 	TQQPIOTP
gmelt name on	QPSPMPPP
gmelt part 	SMMTPPPP
gmendocinofarm name stop	PLPPUPPP
gmerlot name with	VNLPPPPP
gmess part 	POUPLPPP
gmian name 	PQRSJPQP
gmian name with	PLUPPPPP
gmian part 	TOLPRPOP
gmichael name 	SPMPPPPP
gmilk name and	LWNOOSOP
gmilk name colon	NPHPZOOR
gmilk name comma	QTNPOOPP
gmilk name in	TOMPPPPP
gmilk name line	TSMPOPOP
gmilk name stop	NTNPOOSO
gmilk name with	TJRPQPPP
gmilk part 	SPLRQPOO
gmilkshake name madewith	POTPMPPP
gmilkshake name with	PGZPOPPP
gmilkshake part 	VPOPKPPP
gmillet name 	PKPPTPPP
gmimosa name 	MPUPMQPP
gmince name and	PVPPJPPP
gmince part 	RUOPKPQP
gminestrone name 	VNTPKPOP
gminestrone part 	MOTPMOTO
gmini part 	PPVPNNPO
gmint name 	PJNPYPPP
gminute name 	NOOPUPPP
gmisfit name 	PNMPVPPP
gmiso name 	OPKPVRNP
gmix name 	TOQPMPPP
gmocha name 	RLRSNNQP
gmochi name 	ULNPQPQP
gmochi name and	NRPPOPPP
gmochi part 	XONONOOO
gmojito name 	VMRPOPLP
gmojito name with	PLUPOPPP
gmojito part 	POVPKPPP
gmomo name 	NQTPMPPP
gmomo name with	PTMPPPPP
gmonsieur part 	PPUPKPPP
gmortadella name and	PLPPTPPP
gmount name 	LOPPUPPP
gmozzarella name 	PPNPTOOP
gmuesli name 	PXLPLMSP
gmuesli name with	NXMPNPPP
gmuesli part 	ONVPMPPP
gmuffin name 	RVNOKQOP
gmuffin name comma	OMLPXPPP
gmuffin part 	PMTPOPSM
gmuffin part and	PIWPPPPP
gmushroom name 	PNJPXPOR
gmussel name comma	MPTPOPPP
gmussel name in	LPUPOPPP
gnaan name 	PQOPNUKR
gnacho name 	TQMPNNQQ
gnacho name comma	RKPSQMRO
gnacho part 	PKXPMPOQ
gnaengmyeon name 	OMXPLPPP
gnaengmyeon name comma	TRKPPPPP
gnando name 	OLOP\\MNP
gnasi name 	MZMPJNTP
gnatto name 	PWOPJPPP
gnature name 	LOMPXPPP
gneck name 	VOMPNPPP
gnectarine name 	WROPLMPP
gneep name 	PTPPLPPP
gnigiri name 	SQOPLNSP
gno name 	POOOXLPP
gnonfat name 	NMOPXPPP
gnoodle name 	UOTPKLQP
gnoodle name and	QTNPMPPP
gnoodle part 	QPNOTPKS
gnoodle part comma	PQPPOPNR
gnoodle part line	NWLPOPPP
gnoodle part with	QVJPOPPP
gnugget name 	PROPMOTP
gnugget name comma	OROPMPTP
gnut name and	OJOPWRPP
go name 	MPMPWPPP
go part 	VOQOKPQO
goat name 	TQQOOONO
goat name comma	VVIPKPQO
goat name line	OVLPOPPP
goat name with	OWKPPPPP
goat part 	QKWPLPQP
goat part and	PIWPPPPP
goat part comma	PFYPPRPP
goat part line	PKUPPPPP
goat part stop	PRNPPNSP
goatcake name 	OUMPOMSP
goatcake name with	OXKPOPPP
goatmeal name 	URPPJRMO
goatmeal name and	VORPKNPP
goatmeal name in	OIYPOPPP
goatmeal name with	OVNOMROO
goatmeal part 	QQGPXPPP
goatmeal part and	SQMPRNPP
goatmeal part line	PLTPPPPP
gochazuke name 	PLVPOPPP
gochazuke part 	PLUPOPPP
goden name 	PMWPLOQP
goil name 	QTMPLPQQ
goj name 	MMSSORPP
gokonomiyaki name 	LLWPNPQR
gold name 	LOOP[PMP
gold name colon	PPPPTMPP
golio part 	PPSPMPPP
golipop name 	PNWPKPPP
golipop part 	PPLPTPPP
gomelette name 	XONPKVKO
gomelette name with	ORLPUQOP
gomurice part 	OPMPTPSM
gone name 	POPPWPKP
gonigiri name 	USNOJORP
gonigiri name with	OKWPPPPP
gonion name 	LSMPWOOO
gonion name in	PNOPSPPP
gorange name 	WPNOOPMP
gorange name comma	TPNPNONS
gover name 	PLNPVPPP
goyster name with	PJWPPPPP
gpack part 	PPTPLPMS
gpacket name 	OKTPQPRO
gpadang name 	RLYPLOOP
gpadang part comma	PJVPPPPP
gpakora name 	OROPNOTP
gpan name comma	LOSPRPPP
gpancake name 	RQNQKRQP
gpancake name colon	SRKPPORP
gpancake name comma	USMPMNQP
gpancake name with	RZHPMPPP
gpaneer name 	RPLPRTMP
gpanera name 	MOTPVLNP
gpanera part 	POJPXPPP
gpanettone name with	PUKPPPPP
gpanini name 	NRTPLOQP
gpanini part 	PMUQMPPP
gpanzanella name 	KPVPOPPP
gpapajohn name 	LOSPRPPP
gpapaya name 	MUNPQORP
gparatha name 	PUNOMKUP
gparatha name comma	PRSPLPPP
gparatha name with	OVKPORPP
gparfait name 	SMUPLPOP
gparfait name with	PKVPPPPP
gparfait part 	PNVPLPPP
gparmesan name 	QROPOUKO
gparmesan name with	LTLPPTPP
gparotta name 	PUQPKMSP
gpasta name 	SNPOPNSO
gpasta name and	PUOPLPPP
gpasta name madewith	PMSPPPPP
gpasta part 	ROPQKPRP
gpaste name 	OULPPQOP
gpastrami name and	PKPPVPPP
gpastrami name on	OMNPWPPP
gpastry name comma	NOMPYNPP
gpasty part 	RPSPKPPP
gpattice part 	PPLPUPPP
gpatty name 	QULQMPPO
gpatty name and	LUNPPQPP
gpatty name with	PWLPNPPP
gpav name 	UVLPIPQP
gpav name comma	OLUPOROP
gpav name with	QKVPNPPP
gpav part comma	PLUPPPPP
gpav part in	MLTPPTPP
gpav part with	PLUPPPPP
gpavlova part 	PPTPLPPP
gpea name and	NUMPOROP
gpea name comma	NPMPTQMR
gpeach name 	RLMOVPOP
gpeach name comma	XPPPMLPP
gpeach name in	NOXPKPPP
gpeanut name 	VMLNQPPQ
gpeanut part 	KPQPTPPP
gpear name 	TQNOPRLO
gpear name comma	RQRPLOPP
gpear name with	PTLPPPPP
gpecan name 	VJOPVLOP
gpenfold name 	MNPPWPOP
gpenne name in	QTMPOPPP
gpepero name 	PPXPHOQP
gpepper name 	QNIOYQPP
gpepper name and	PLOPUPPP
gpepper name comma	QPMPTOQO
gpepper part and	OOWPKPPP
gpepperoni name comma	PJQPUPPP
gpepsi name 	ONNPUPQP
gpersimmon name 	TPPPNSLP
gpersimmon name comma	QTMPNPPP
gpesto name 	POMPTPKU
gpho name 	[MKPNPNP
gpho name and	VRPPMKPP
gpho name comma	ULPPPPPP
gpho name with	QJWPOPPP
gphulka name 	QUMPLPQP
gpickle name 	PVMPNRMP
gpickle name on	PLOPVPPP
gpidan name 	NNOPUPPP
gpie name and	MSPPQQPP
gpie name comma	RJOPVORO
gpie name in	VPJPPPPP
gpie name with	OWMPOPOP
gpie part 	LNTNTPNR
gpie part and	VNUPMKPP
gpie part comma	RTLPPOQO
gpierogi name 	QSNPMPQP
gpierogi part 	TPMPOPPP
gpierogi part and	OOSPPPPP
gpig name 	OSOPLPSP
gpig name in	NPOPUPPP
gpilgrim name 	PNLPUPPP
gpineapple name 	OLNPWPPP
gpinkberry name 	JPSPSOQP
gpistachio name in	LPWOOPPP
gpita name 	PTPPMRMP
gpita part 	OOVPKPRN
gpithla name 	PVPPJPPP
gpizza name 	QMQRNORO
gpizza name comma	NNMPZNPO
gpizza name in	WPOPPNNO
gpizza name stop	SLSPOMSO
gpizza name with	MLQPVPPP
gpizza part 	NNVOOPOP
gpizza part and	TNPPNPPP
gpizza part on	NPVPONOP
gpizza part stop	OOTPNOSN
gpizzaexpress name 	PMOPTPPP
gpizzahut name 	MOOPUPPP
gplain name 	PKOPWPPP
gplate name with	OKWPNPPP
gplate part 	NMPRSPRM
gplatter name 	OOSPOPQO
gplatter name with	PKUPPPPP
gplayabowl name 	LOPPVPPP
gploughman name with	PIXPPPPP
gplum name comma	UNOPPNPP
gpng name 	PJXPNPPP
gpng part 	OOUPQNOP
gpocket name 	TMSPOPMP
gpoha name 	SSOPMNQP
gpok name 	POTPMPPP
gpoke name 	LNPPWPPP
gpoke part and	PTLPPPPP
gpoke part comma	PKUPOPPP
gpop name with	OULPPPPP
gpopcorn name 	RPTOKQPO
gpopcorn name and	TPPPNOPP
gpopcorn name with	QOLPUPPP
gpopcorn part 	KPPPUPPP
gpork name 	NMLPZPPP
gpork name and	PHOPZPPP
gpork name comma	PPMPTPPP
gpork name with	QPLPUOPP
gpot part with	PUKPPPPP
gpotage name 	PJOPWPPP
gpotato name 	PVJOQNPP
gpotato name comma	NSKOVNOQ
gpotato name in	XPLPPMPP
gpotato name line	OVOPMPPP
gpotato name madewith	PNLPVPPP
gpotato name with	QVHORROO
gpotato part and	NOVPMPPP
gpotato part comma	LQVPNPPP
gpotpy name 	RPPPOPOP
gpotpy name comma	QORPMNSP
gpotpy name with	UNRPPKPP
gpotpy part 	KPNPWPPP
gpoutine part 	QMWPKPPP
gpowder name 	PSPPLOQP
gpowder name comma	PULPNPPP
gpozole name with	OLUPPPPP
gprata name 	SPRPKQOP
gpret name 	NNNPXPPP
gpretzel name comma	KOLPYQPP
gpretzel name in	TOOPOOPP
gprince name 	MNNPWPPP
gpringle name 	MOTPKPVP
gpro part 	XNOOOPNP
gprosecco name 	XOLPONPP
gprotein name 	OKVPUOMP
gprotein part 	SRNPPPLP
gpudding name 	MORPORQP
gpudding name comma	POSPNMTP
gpudding name with	OUKPRQPP
gpudding part comma	NJYPPPPP
gpudding part in	PLTPPPPP
gpuff name 	RQRPJNSP
gpuff name comma	PQLPSPPP
gpukka name 	POOPUNOP
gpulao name 	OWOPLSMP
gpumpkin name 	NPNPTROP
gpupusa name 	NLSPRQOP
gpupusa name with	LVOPPPPP
gpuri name 	OVQPJOQP
gputtu name 	PWOPIPPP
gqingtuan name 	PMVPNNRP
gqingtuan part 	QOKPVPOP
gquesabirria name with	LUOPPPPP
gquesadilla name 	VOPOONOO
gquesadilla name comma	UPJPQPPP
gquesadilla name with	OMUPOROP
gquesadilla part 	PQLPTPPP
gquesadilla part and	NMSPPRPP
gquesadilla part comma	PRNPPPNR
gquesadilla part in	PNRPPPPP
gquest name 	OLNPVPPP
gquich name 	STKPOOQP
gquich name with	PVKPPPPP
gquinoa name 	OPRPONRP
gquinoa name with	QRMOMUOO
gradish name 	PTOPMPPP
graita name 	RUNPKTKQ
gramen name in	VONPPMPP
gramen part 	QLUOPPOQ
gramen part and	UPPPPLPP
gramen part comma	ONUPPNPP
gramen part with	OUJPPRPP
gramyeon name with	PVJPPQPP
graspberry name 	NNMPXSNO
gratatouille name 	PRTPJPPP
gravioli name 	PRQPMNRP
gravioli name comma	OMXPMPPP
gravioli part and	PPTPMPPP
graw name 	MKNP^OMP
graw name and	NNPPSPPP
graw name colon	OOGP\\PPP
gready name 	JPOPWPPP
grebus part 	QPLPTPOP
gred name 	LNPPWPPP
greese name 	QNRPWOJP
grendang name 	UPMOOPOP
greuben part 	PNXPJPPP
grhubarb name 	PUPPKPPP
grhubarb name and	OLPPUPPP
grib name with	PVKPPPPP
grice name 	VVMPIMNU
grice name and	SUMOMPOO
grice name colon	PNSPONRO
grice name comma	OTMOPOOR
grice name in	XNMPOOOP
grice name line	WRMPNMPP
grice name on	VPMPOPPP
grice name stop	QKUPOPPP
grice name with	MPJOZPOP
grice part 	RMRPQPON
grice part and	MJZPPPPP
gricotta name with	OULPPPPP
gring name 	OVPPJQOQ
groasted name 	ONNPUPOP
groasted name with	PTJPRPPP
grobinson name 	ONMPVPPP
grojak name 	POVPJOQP
grojo name 	PPPPOMUP
groll name 	SPOUHQRO
groll name and	LXNPMRPP
groll name colon	QNVONNQP
groll name madewith	PORPOPPP
groll name with	OJ\\PMPPP
groll part 	PMRORPMR
groll part in	UNSPOKPP
grooibo name 	PKPPUPPP
groot name 	PIOPXPPP
grose name 	SKOPSQPP
groti name 	QXKPLPPP
grotli name 	PTMPOPPP
groyale name comma	NNYPLPPP
grum name and	PIOPYPPP
grxbar name 	PLUPOPPP
grxbar part 	PPJPVPPP
gryvita name 	OXKPMPPP
gryvita name with	OWMPNOPP
gsabich part 	PPTPLPPP
gsabzi name 	ORSPLTJR
gsagu name 	UROPNPMP
gsalad name 	SMTRLSKP
gsalad name and	RTLTLPOP
gsalad name colon	QMUONQOO
gsalad name line	TOPOOPRM
gsalad name madewith	NKPPWPPP
gsalad name on	KRMPVPPP
gsalad name stop	VPPOMOLR
gsalad name with	RC[ORQOO
gsalad part 	NGXSRNNR
gsalad part and	PMUPNPPP
gsalad part comma	OI[OMQOP
gsalad part line	PJWPOPPP
gsalad part stop	QRNPOQKT
gsalady name 	MNOPWPPP
gsalami name 	PWNPKPPP
gsalat name 	KPSPOOUP
gsalmon name 	SPKPTPOO
gsalmon name comma	QRJPTPOP
gsalmon name on	OVMPNPPP
gsalmon name with	RUJPOPPP
gsalt name 	NILP_OOP
gsaltine name 	VNNPMNSP
gsamanco part 	VPLPOPNP
gsambar name 	PUMPNPPP
gsamgyetang name 	SORPKPQP
gsamgyetang part 	PPMPVOOO
gsamosa name 	RRQPJOSP
gsamyang name 	POOPUPLP
gsandwich name 	YOSQGPON
gsandwich name and	OTMPOROP
gsandwich name colon	OMWPNPOP
gsandwich name comma	SLSOOOPO
gsandwich name in	WPNONPOO
gsandwich name line	OUMPOQPP
gsandwich name madewith	RMVPNPPP
gsandwich name on	PKQPVOOP
gsandwich name with	LBcOPROO
gsandwich part 	RKOPUOPP
gsandwich part and	LTSPNQPP
gsandwich part colon	PJWPPPQO
gsandwich part comma	PLVONRNP
gsandwich part line	PNSPNQPP
gsandwich part on	PL[PKOOP
gsandwich part with	MNVPPPPP
gsardine name in	PNXPKPPP
gsardine name on	PLPPUPPP
gsashimi name 	PQNNQQQP
gsatsuma name 	PTNPMSMQ
gsauce name 	NSJRRSLR
gsauce name colon	PRLPRORO
gsauce name comma	POJOZOOP
gsauerkraut name 	PSOQKQQP
gsausage name 	MPLPUPQQ
gsausage name in	NQLPVPPP
gsausage name madewith	PMTPPPPP
gsausage name with	OSNPPQPP
gsausage part 	PNNPTPPP
gsayur name 	NLOPWPPP
gscallion name 	NNOPUPPP
gscallop name 	TPRPKOQP
gscampi part 	POVPLPPP
gscone name 	[RKOLNNO
gscottish part 	OPUPMPPP
gseafood name 	MMOPWPPP
gseasoning name 	MRMPSSNP
gseasoning name comma	NPMPVPPP
gseed name 	SONPPNRP
gseed name colon	MNVPPPPP
gseitan name 	PVLPNPPP
gsencha name 	TOMPPPPP
gsesame name 	PKOPWPPP
gset name 	KHXPTRNP
gset name with	PKVPPPPP
gset part 	OLZPKPPP
gset part and	PKVPPPPP
gset part comma	OJYPOQPP
gseveneleven name 	OLOPVPPP
gshabu part line	PMTPPPPP
gshake name 	ULZOHRLQ
gshake name colon	ONNPTSNP
gshake name comma	MQOPTQOP
gshake name line	PTMPOPPP
gshake name with	OAaPOQOP
gshake part 	RIUPRNQO
gshake part comma	PHWPOSPP
gshake part line	PJVPPQPP
gshakshuka part in	PMUPOPPP
gshandy name 	NPVPLPPP
gshandy name comma	UPPPPMOP
gshaobing name with	PUNPMPPP
gshawarma name 	TKNQTPNP
gshawarma part 	PLTPPPPP
gshiro name 	LVPPOPPP
gshokupan name 	ROPPOJVP
gshoot name 	PMPPTPPP
gshortbread part 	SPRPKPPP
gshrikhand name 	RSMOORNP
gshrikhand part 	OOTPNPPP
gshrimp name 	OLNOWORP
gshrimp name comma	SXKPMRLP
gshrimp name with	PULPPPPP
gsiam name 	WOPONMOP
gsiumai name 	QTNPKRQP
gsize name 	PNPPWMOP
gskewer name 	UTLONPNP
gskewer part comma	OPPPPOKW
gskyr name 	UROPJPQP
gskyr name with	PULPPPPP
gslice part 	NOXPLPPP
gslider name 	OPVPMPNP
gslow name 	NONPUPPP
gsmoothy name 	VMSPGTOP
gsmoothy name and	ULOPPPPP
gsmoothy name colon	PMSPNTNP
gsmoothy name with	O?aPSOPP
gsmoothy part 	PJUOSPPO
gsmoothy part and	QC[POQPP
gsmoothy part comma	PF\\POPPP
gsmoothy part line	PIXPPPPP
gsmore part 	PPUPKPPP
gsnap name 	PMSPOULP
gsnapper name 	PWOPJPPP
gsnapple name 	RKOPVNPP
gsoba name 	NSRPMQRP
gsoda name and	UQOPPMPP
gsoi part 	POJPWPPP
gsoreen name 	OPNPWPLP
gsotteok part 	UPPPLPPP
gsoup name 	URQRFSON
gsoup name and	UQNOLSOO
gsoup name colon	PMVPOROP
gsoup name comma	RUMOLQRO
gsoup name line	RUMONPOO
gsoup name madewith	LMXPOPPP
gsoup name with	MMWONSOO
gsoup part 	ONRQQOOP
gsoup part and	QQRPONPP
gsour name with	PKVPPPPP
gsourdough name with	QVKPNROP
gsoy name 	OLOPVPPP
gsoyjoy name 	POTPNPPP
gspaghetti name 	QQUNLNQP
gspaghetti name with	OUNPMQPP
gspider part with	OLUPPPPP
gspinach name 	OPKQTROP
gspinach name and	QKOPVPPP
gspinach name comma	TUKPMPPP
gsplit part 	PNUPMPMS
gsponge name 	VPOPNPNP
gspread name 	RRMPOSMP
gspritzer name 	POTPLPPP
gsquare name 	UPOPMPPP
gsquash name 	TQKPOQQP
gsquash name with	PULPOPPP
gsqueak name 	LOVPOPPP
gsquid name 	PSOPOPQN
gstar name 	LOPPWNPP
gstarbuck name 	ONNPRPSP
gsteak name 	URNNNMRP
gsteak name with	QWJPOPPP
gsteak part 	NSOPSPMP
gsteamed name 	PIOPXPPP
gstew name 	LTORQPNP
gstick name 	VRMPNPNP
gstirfry name 	PNLQUSOP
gstirfry name with	PJXPNPPP
gstirfry part comma	PMTPOQOP
gstirfry part line	PJVPPPPP
gstore name 	OFPP[PPP
gstrawberry name 	TLLOUQPO
gstrawberry name comma	TROPMOOP
gstrawberry name with	SUMPONOP
gstroganoff name 	OQQRNOQP
gstroopwafel name 	KXPPKPRP
gstuffing name comma	PPKPUPPP
gsuan name with	PSNPPPPP
gsuancaiyu part 	PONPSPPP
gsub name 	TLRPLOTO
gsub name with	OLRPRPPP
gsub part 	NMVQNPPP
gsubstitute name comma	NPLPWPPP
gsubway name 	NNQPYNMP
gsuey name comma	MROPSPPP
gsugar name 	MPJPYQPP
gsugar name comma	RNKPUPPP
gsujebi part 	OPMPTPPP
gsukiyaki name with	OXIPPPPP
gsukiyaki part 	ONWPLMSP
gsultana name 	PVOPKPPP
gsunbite name 	NTSPLPPP
gsunbite part 	NPLPVPPP
gsundae name 	NRUPJOQP
gsundae name with	PLTPPPPP
gsunny name 	MOOPVPPP
gsupper part and	PPTPLPPP
gsushi name 	TNOPTLPP
gsushi name with	ULKPTPPP
gsuya name 	PVNPLPPP
gsweet name 	PLRPUONP
gsweetened name 	PNOPRPPP
gswiss name on	MMRPUPPP
gswordfish name with	PULPOPPP
gsyrup name 	ORQPMRNP
gsyrup name comma	QULPOPPP
gt name 	PNOPXLPP
gtaco name with	NG_POOPP
gtaco part 	ONTPPPPO
gtacobell name 	MOPPUPPP
gtah name 	KOVPPPPP
gtahini name comma	KPRPTPPP
gtaiyaki name 	POUPLPPP
gtaiyaki name with	MOTPPPPP
gtam name 	OMVPKSPO
gtam part 	ONMPWPPP
gtamale name comma	PMUPNOQP
gtang name with	PMSPPPPP
gtanghulu name 	PKXPMOQP
gtangyuan name 	PMTPNMTP
gtanqueray name 	LPPOWPNP
gtapsilog part 	PPJPVPPP
gtaro name 	OLOPVPPP
gtart name 	SPMPNQQP
gtartare name 	OVOPLPPP
gtea name 	QKVSMQNO
gtea name and	URMROLQP
gtea name colon	PNVPOPMP
gtea name comma	QMLPXPPP
gtea name line	WNNPOPPP
gtea name madewith	PNWPLPPP
gtea part 	ONPTPNPQ
gtea part comma	PIWPNRPO
gteddy name 	PMSPMPSP
gteishoku name 	PMWPMPPP
gteishoku name with	PKUPPPPP
gteishoku part 	PNRPOOTO
gtelur name 	LRNPXONP
gtempeh name 	RVKPNPPP
gtempura part 	OPYPIPPP
gtender name 	OSNPOLTP
gteriyaki name 	NQOPRPPP
gtesco name 	ONOPTPPP
gthai name 	ULQPOPRN
gthali name 	PNUPMQOP
gthali name with	PE[PPPPP
gthali part 	OJ\\PKQOP
gthali part and	PMSPPPPP
gthalipeeth name with	NUNPOPPP
gthepla name 	QVNPKPPP
gthigh name 	LRTQMPPP
gthigh name and	MVOPNPPP
gthigh name comma	KSOQRPPP
gthin name 	OTMPQNQP
gthin name with	PXHPPQPP
gtianbula name 	UPOPLPPP
gtianbula part 	PPSPMPPP
gtinto name 	NMOPVPPP
gtiramisu name 	RNPPOKUQ
gtisu name 	SMPPPMRR
gtkg name comma	PKUPPPPP
gtlayuda part 	NNWPMPPP
gtng name 	LPUPPPPP
gtng part 	MPXPKPPP
gtoast name 	XYKNGMRO
gtoast name and	UVNPIQOP
gtoast name comma	TPMONRNQ
gtoast name in	YQIPMQOP
gtoast name madewith	PLSPPQPP
gtoast name with	PXLPMQPP
gtoast part 	NMSPSPNR
gtoast part and	NKXPPPPP
gtoast part comma	OLUPPQQO
gtoast part on	PMSPPPPP
gtoasted name 	ONOPTPPP
gtoasty name 	SLUPLPPP
gtoasty name with	SLRPOPPP
gtoasty part comma	SKUPPMPP
gtoddy part 	PPUPKPPP
gtofu name 	LULPRQPO
gtofu name madewith	PPKPVPPP
gtofu name on	OUNPNQPP
gtofu name with	NUJPSPPP
gtofu part 	ROMPSPPP
gtofu part with	PULPOPPP
gtomato name 	ORJPUQOP
gtomato name and	PMNPVQOO
gtonic name comma	OMSPNSPP
gtonic name with	PHXPPPPP
gtonic part 	MOLPYPPP
gtortellini name 	NPUPLQPP
gtortellini name with	PLMPWPPP
gtortelloni name with	PULPPPPP
gtortilla name 	NQNPSLSP
gtortilla name with	OXJPOPPP
gtraderjo name 	ONNPWPOP
gtraybake name 	PPTPLPPP
gtrifle part 	RPWPGPPP
gtrout name comma	NSJPUPPP
gtrout name with	PULPOPPP
gtsukemen name 	QPMPMPUP
gtteokguk name with	PLUPPPPP
gtuna name and	PKOPVPPP
gtuna name in	NOZPIPPP
gtuna name on	NTMPROPP
gturkey name 	NPLPVPPP
gturkey name and	OMNPVPPP
gturkey name on	OOVPLPPP
gturnover name and	MNPPVPPP
gtwix name 	NPPPMPUP
gtzatziki name 	QVOPKPPP
gudon name 	VUNPMPKP
gudon part in	NOTPPPPP
gufit name 	NOOPWPMP
gultra name 	LRNPVOPP
gumaibo name 	PMYPKPPP
gunadon name 	QPSPLPPP
guncrustable name 	OMXPLPPP
guni name 	MMOPVPPP
guppittu name 	QTOPLPPP
gvada name 	NWLPMNTP
gvada name with	OVLPOPPP
gvaran name 	UMONRPPP
gvegetable name 	OMPNXPMQ
gvegetable name colon	PONPUPPP
gvegetable name comma	JKOP^NOQ
gvegetable part comma	ONTPPPPP
gvermicelli name 	PKPPUPPP
gvicky name 	PMOPUPPP
gvieja name 	PUMPOPPP
gvin part 	RPNPPPPP
gvinegar name 	MLNPYPPP
gvodka name 	SLMPTPPP
gwafer name 	TLSPMPPP
gwafer part 	OPLPVPPP
gwaffle name 	USPPKPLR
gwaffle name comma	NNSPQORO
gwaffle name with	QYGPNROP
gwaffle part 	PJVPQPPP
gwaffle part with	PULPPPPP
gwagamama name 	OKOPVPPP
gwalker name 	PNWPKPPP
gwalnut name 	PPMPOPUO
gwasabi name 	PIPPWPPP
gwater name 	UOPOQPMP
gwater name comma	RUNPKQPP
gwater part 	QPPPNMTP
gwatermelon name 	VMMPQOQP
gweetbix name 	SSLPNOQP
gwendy name 	PPNPWMNP
gwhey name 	NSQPKPRP
gwhey name comma	NTOPOPPP
gwhey part 	POKPVPQP
gwhite name 	XQKPSOLP
gwhite name comma	NTMPOTNP
gwhite name with	SQLPRNPP
gwholemeal name 	PNOPTPPP
gwholemeal name comma	OPNPVNOP
gwine name 	TOMOQMTO
gwing name 	NORQNOTP
gwing name and	OWOPLPPP
gwing name with	LPNPVPPP
gwing part 	MRMRRPPP
gwonton name in	MOVPOPPP
gwrap name 	XNOSJPOO
gwrap name and	SSNOPMPP
gwrap name comma	TRQPNMPP
gwrap name with	TF\\PNNOP
gwrap part 	NIVPTRKR
gwrap part and	ORQPOPPP
gwrap part comma	NKYPOPPP
gwrap part in	KMVPPSPP
gyakiniku name 	LOPPUQOP
gyakitori name 	PQWPHPPP
gyakitori part 	OQSPLMSP
gyakult name 	KQOPUSMP
gyellow name 	PMPPUPPP
gyochi name with	PVKPOPPP
gyogurt name 	OVPPMRMN
gyogurt name and	QVOPKPPP
gyogurt name with	QWGPPRPP
gyogurt part 	TQJPSPNP
gyorkshire name 	LNOPVPPP
gyoufoodz name 	NMMPWPPP
gyoutiao name and	OUPPMPPP
gyoutiao name in	PUKPPPPP
gytf name 	PPUPKPPP
gyuenyeung name 	LPVPNPPP
gyukgaejang part 	NPVPMPPP
gyum part 	RPMPQPMT
gyupdduk name 	MRTPLORP
gyusheng part 	ONUPNPPP
gzapp part 	OPJPWPPP
gzevia part 	VOJOQPPP
gzhajiangmian part 	PPMPSPPP
gzongzi name 	PKWPMPPP
gzosui name with	PLUPPPPP
gzucchini name 	PLNPVPPP
gzucchini part 	NPPPUPOO
g\u304a\u3067\u3093 part 	MSRPNPPP
g\u4e24\u9938\u996d name 	PLYPLPPP
g\u4e4c\u9f99\u5976\u8336 name 	PPTPONOP
g\u4eb2\u5b50\u4e3c name 	TROPKPPP
g\u5143\u6c14\u68ee\u6797 name 	MOWPMPPP
g\u5143\u6c14\u68ee\u6797 part 	OPKPVPQO
g\u51c9\u76ae part 	OPLPUPPP
g\u5364\u8089\u996d name 	QRMPNNUO
g\u53c9\u70e7 name 	MLPPWPPP
g\u53c9\u70e7\u996d part 	PSKPRPPP
g\u5496\u54e9\u996d part 	TOLPQPPP
g\u5496\u55b1\u9e21\u8089\u996d name 	VPPLPPMP
g\u5510\u626c\u3052\u5b9a\u98df name 	PPTPPLPP
g\u5510\u626c\u3052\u5b9a\u98df part 	PPNPRPPP
g\u591a\u8089\u8461\u8404 name 	OPSPNPPP
g\u591a\u8089\u8461\u8404 part 	PPLPTPPP
g\u5927\u80a0\u9762\u7ebf name 	PTLPOOSP
g\u597d\u4e3d\u53cb part 	PPKPUPPP
g\u5de7\u4e50\u5179 name 	WOPPNPMP
g\u6392\u9aa8\u4fbf\u5f53 name 	RLWPNNPP
g\u6392\u9aa8\u4fbf\u5f53 part 	PPOPPPTM
g\u6c34\u714e\u5305 name 	VPPPPPJP
g\u6d77\u5357\u9e21\u996d name 	VOOQMOOP
g\u6da6\u997c name 	MOMSRPRP
g\u706b\u817f\u901a\u7c89 name 	PTOPMPPP
g\u7092\u9752\u83dc name 	PRPPNRNP
g\u70e7\u8089 name 	PMNPUPPP
g\u751c\u4e0d\u8fa3 name 	VLPPPPNP
g\u751f\u6930\u62ff\u94c1 part 	PPLTOPRN
g\u756a\u8304\u7092\u86cb name 	QRQPLSMP
g\u76d6\u6d47\u996d part 	XPLPPPON
g\u7c73\u7c89\u6c64 name 	PVNPLPPP
g\u7c9f\u7c73\u8089\u7c92\u996d name 	VOLPOPPP
g\u7ea2\u7cd6\u9992\u5934 name 	MSPPPTLP
g\u8089\u7fb9\u9762 name 	VPPNMPPP
g\u80a0\u7c89 name 	LRSPPPPP
g\u81ea\u52a9\u9910 name 	QLTPLSOP
g\u81ea\u52a9\u9910 part 	PMWPLPPP
g\u8247\u4ed4\u7ca5 name 	PVPPJPPP
g\u828b\u5706 name 	OOLPVPPP
g\u82b1\u751f\u539a\u7247 name 	PVPPJPPP
g\u8309\u8389\u5976\u767d part 	OPTPMPQO
g\u8360\u83dc name 	PLNPVPPP
g\u841d\u535c\u7cd5\u52a0\u86cb name 	PPPPPVKP
g\u8471\u6cb9\u997c name 	WNOOPONP
g\u86cb\u997c name with	PVKPOPPP
g\u8c2d\u4ed4\u7c73\u7ebf name 	MOWPLPPP
g\u8c2d\u4ed4\u7c73\u7ebf part 	NPUPNPPP
g\u8c46\u6d46 name 	KUPPPOQP
g\u8c5a\u9aa8\u62c9\u9762 name 	XPOLMPPP
g\u8f66\u4ed4\u9762 part 	OPTPNPPP
g\u8fc7\u6865\u7c73\u7ebf name 	RNSPMPPP
g\u9178\u5976\u7897 name 	POUPLPPP
g\u9505\u8d34 name 	MUPPNMSP
g\u9752\u83dc\u8089\u4e1d\u9762 name 	VPPPPPJP
g\u997a\u5b50 part 	ROLPTPPP
g\u9e21\u6392 name 	PNPPOOTP
g\u9ea6\u6ee1\u5206 part 	SPLMSPPP
g\u9ebb\u5a46\u8c46\u8150 name 	PUNPMPPP
g\u9ec4\u7116\u9e21\u7c73\u996d name 	TNUPLPNP
g\uae40\uce58\ucc0c\uac1c part 	UPLPOPPP
g\ubc14\uc9c0\ub77d\uce7c\uad6d\uc218 name 	UPNPMPPP
h   #01	LPPPXMPP
h   #02	LPPPZLOP
h   #03	KPPP\\IQP
h   #04	JOOP_LMP
h   #05	GONP[TNO
h   #exact	OPPPTLSO
h   #unit	QOOPSIVN
h   #w1	QPPPYKLP
h   #w2	NNOPZLOP
h   a	MPPPXLPP
h 2  #exact	OPPPPVLO
h 2 and a	TPPPSKNP
h0 0  #02	SPPPORKP
h0 0  #04	TPPPNPNP
h0 0  #exact	SPPPTRIP
h0 0  #unit	POQOOZIO
h0 0  aunit	UOOOORMO
h0 2  #exact	TPPPPMQO
h1 1  #02	SOOORRKO
h1 1  #03	NPOPSROP
h1 1  #unit	OOOOOWPN
h1 1  #w0	TOPOONVJ
h1 1 with #w0	PPPPPPMT
h1 3  #02	NPPPUPNP
h2   #02	KPPPPOWP
h2   #03	IPPPPPWP
h2   #unit	IPOPPO]L
h2   #w0	NPPPPOXL
h2   #w2	KPOPPK[P
h2   a	WPPPPJQP
h2   aunit	QPPPPMTO
h2 2  #0.00	OPOOLWOO
h2 2  #0.02	NOOOMUSO
h2 2  #0/00	POPOLPWN
h2 2  #01	QONOMURO
h2 2  #01size	OOOPNTRP
h2 2  #02	MOOOLPZO
h2 2  #03	MOOOKQZO
h2 2  #04	JPOPLN]P
h2 2  #exact	MOOOMP\\M
h2 2  #unit	ONPOMOZN
h2 2  #w0	QOPNNOVN
h2 2  #w1	XONOMNRO
h2 2  #w1size	OONOMPWO
h2 2  #w2	POQOLQWO
h2 2  #w4	JOOOPPYP
h2 2  #x2	OOOONOVO
h2 2  a	WOOOOMQO
h2 2  aunit	SNNNNQVN
h2 2 and #02	RPPPPOMS
h2 2 and #exact	OPPPOPLV
h2 2 and #unit	NPPPPMPV
h2 2 and #w0	NPOPOOLY
h2 2 and aunit	NPPPPPKW
h2 2 colon #w0	NOOPOPMW
h2 2 colon a	MPPPOUOP
h2 2 comma #exact	OOPPOL]K
h2 2 comma #unit	NOOOOM]L
h2 2 comma #w1	ZOOPNOLO
h2 2 comma a	XOOPOKPP
h2 2 comma aunit	MOPPOQVO
h2 2 line #02	POPPPQPP
h2 2 line #unit	OPPPPKXO
h2 2 on a	VPPPPJPP
h2 2 stop #02	VOPPONNP
h2 2 stop #exact	PPPPPKWO
h2 2 stop #w1	RPPPSOMP
h2 2 with #0/00	OOOPPOJY
h2 2 with #02	MOPPPVKS
h2 2 with #exact	OPOPPRKU
h2 2 with #unit	PPOPPPLU
h2 2 with #w0	LONOOTJ[
h2 2 with #w1	FRPPOQYO
h2 2 with a	POOONTQO
h2 2 with aunit	QOPPPQJV
h2 3  #w0	OPPPPMVN
h2 3 with #exact	PPPPPPKV
h2 4  #exact	NPPPPPWM
h2 4 madewith #exact	PPPPPPIV
h2 4 with #unit	PPPPPNMU
h3 2  #02	SPPPPPNP
h3 3  #02	SOPPRPMP
h3 3  #exact	MPPPMUUN
h3 3  #w2	QNMOQUPO
h3 3 and #exact	OPPPPPIX
h3 3 line #exact	PPPPPOLV
h3 3 stop #02	TPPPOLRP
h3 3 with #unit	UPOPPRLN
h4   #w3	UPPPPOMP
h4 4  #0.003	VOOPNPOP
h4 4  #02	TPPPOTJP
h4 4  #03	ZOOONVGO
h4 4  #04	UOUOLQLO
h4 4  #05	TNQONORN
h4 4  #exact	UOOOORPL
h4 4  #unit	XPPPOQKN
h4 4  #w4	WNNNOSNO
h4 4 on #w3	OOPPOUOO
h4 4 with #05	XONONOON
h4 4 with #exact	PPPPPPE\\
h4 4 with aunit	SOPPPPLR
ifalse false name   #0.02	NPOOPVNP
ifalse false name   #0/00	OPTPOSLP
ifalse false name   #01	NPPPNbBP
ifalse false name   #01size	PPPPPUKP
ifalse false name   #02	SOPPR[CP
ifalse false name   #02size	PPPPPTLP
ifalse false name   #03	PPPPTVHP
ifalse false name   #04	NOOPURNP
ifalse false name   #exact	OPPPNg>O
ifalse false name   #unit	OOQPOe=P
ifalse false name   #w0	POMPR[GP
ifalse false name   #w2	UOOOOTKO
ifalse false name   #w3	RPOOTOMP
ifalse false name   aunit	TPOOOZGO
ifalse false name and  #02	MPPPOVOP
ifalse false name and  #w1	JOPPOZOP
ifalse false name and  #w2	ONOONYMO
ifalse false name and  a	OPPPNUOP
ifalse false name and  aunit	MOPOOXOO
ifalse false name colon  #exact	PPPPPKVO
ifalse false name comma  #02	OOPPOUOP
ifalse false name comma  #exact	OOPPOTNQ
ifalse false name comma  #unit	ONOOO\\JO
ifalse false name comma  #w0	UOOPQMOP
ifalse false name comma  #w2	TNOOOTMO
ifalse false name comma  #w3	ONOPOWNP
ifalse false name comma  asize	OPPPPUNP
ifalse false name comma  aunit	SOOOOVMO
ifalse false name line  #02	KOPPPWOP
ifalse false name line  #exact	OOPPPVMO
ifalse false name line  #unit	POPPPTOP
ifalse false name stop  #exact	OOPPPWLO
ifalse false name stop  #w0	OPPPPUOO
ifalse false name stop  #w2	LPPPOOXO
ifalse false name with  #exact	OPPPPUMP
ifalse false name with  #unit	OOOPPUOP
ifalse false name with  #w0	POOPPVNO
ifalse false name with  #w1	OPOPOTOP
ifalse false name with  a	TPPPNPPP
ifalse false name with  aunit	POOOOVOO
ifalse false part   #01	PPOPPULP
ifalse false part   #02	OPOPPUMP
ifalse false part   #exact	OPPPP^DP
ifalse false part   #unit	PPNPPWKP
ifalse false part with  a	IPPPOXPP
ifalse true name   #0/00	UPOPQPMP
ifalse true name   #02	NPQPQQQP
ifalse true name   #05	UOOPOOOO
ifalse true name   #exact	OPPPTFUS
ifalse true name   #unit	OOQPONTP
ifalse true name   #w0	OPRONNSQ
ifalse true name   #w1	OPPPQOQP
ifalse true name   #w2	PQRPTLOO
ifalse true name   #w3	MPPPSMUP
ifalse true name   a	TPPPOKSP
ifalse true name   aunit	MPOPOPUO
ifalse true name and  #unit	POPPPSOP
ifalse true name colon  #01	OPOPTQMP
ifalse true name colon  #exact	OPPPPXHR
ifalse true name colon  #unit	PPNPP[HP
ifalse true name comma  #02	LPPPORRQ
ifalse true name comma  #exact	PPPPPULP
ifalse true name comma  #unit	VNPPPPMP
ifalse true name comma  #w0	MOQPOSMT
ifalse true name comma  #w1	MPPPORSP
ifalse true name line  #02	NOPPPUNP
ifalse true name stop  #01	NPPPUNOP
ifalse true name with  #01	OOOPOVMP
ifalse true name with  #02	OPNPPXLP
ifalse true name with  #exact	OOOPPZJO
ifalse true name with  #unit	SONOPUMO
ifalse true name with  a	QPOPULOP
ifalse true name with  aunit	POOPOTOP
ifalse true part   #exact	WPPPOLQN
ifalse true part   #w0	VPQPQJPO
ifalse true part and  a	VPPPPKPP
ifalse true part comma  #unit	OPOPPVON
ifalse true part stop  #exact	PPPPPWJP
ifalse true part with  asize	SPSPPKOP
ifalse true undefined   #0,02	MJPPPZPP
ifalse true undefined   #01	KNPPPXOP
ifalse true undefined   #01size	NNPPPTPP
ifalse true undefined   #03	NQPPOTOP
ifalse true undefined   #04	NQPPOUOO
ifalse true undefined   #exact	ONPPPWNO
ifalse true undefined   #unit	LSOOOVNO
ifalse true undefined   #w0	OOOPPXOL
ifalse true undefined   #w0size	NMPPPVOP
ifalse true undefined   #w1	NNPPPXNP
ifalse true undefined   #w2	LPPPPUNR
ifalse true undefined   #w2size	MOPPPUOP
ifalse true undefined   aunit	OOOOPVOO
ifalse true undefined colon  a	MPPPPSPP
ifalse true undefined comma  #exact	UOPPPLPP
ifalse true undefined comma  #unit	OOPPPTOP
ifalse true undefined comma  #w0	NOPPPWOM
ifalse true undefined comma  aunit	NOPPPVOP
ifalse true undefined stop  #01	NPPPPTOP
ifalse true undefined stop  #unit	ONPPPTPP
ifalse true undefined stop  #w2	NNPPOWOP
ifalse true undefined stop  a	PPPPPRPP
ifalse true undefined stop  aunit	MOPPPVOP
ifalse true undefined with  #unit	NOPPPUOO
ifalse true undefined with  #w1	MPPPPUOP
itrue false name   #w2	NPPPPVMP
itrue false name  ^ #01	SPPPSNLP
itrue false name  ^ #02	VPPPPPKP
itrue false name  ^ #03	WPPPSPHP
itrue false name  ^ #04	TPOPPPNP
itrue false name  ^ #05	MOOPYPMO
itrue false name  ^ #exact	PPPPOOXK
itrue false name  ^ #unit	WPPPPPIP
itrue false name  ^ #w0	SOPPQPRK
itrue false name  ^ #w1	RPPPQOOP
itrue false name  ^ #w2	YOPPPOIP
itrue false name  ^ a	KPPPPNXP
itrue false name  ^ aunit	VPPPPPJQ
itrue false name  colon #01	RPPPPOOP
itrue false name  comma #w1	WPPPPPJP
itrue false name  stop #02	UPPPPNNP
itrue false name and  a	KPPPPUPP
itrue false name colon stop #exact	PPPPPLVP
itrue false name comma  #w1	UPPPPLPP
itrue false name line colon #02	TPPPPLOP
itrue false name with ^ aunit	VOPPPMOP
itrue true name   #01	PPPPPD\\P
itrue true name   #01size	PPPPPLTP
itrue true name   #02	LPPPOG^P
itrue true name   #05	LPPPQPUP
itrue true name   #exact	SPPPMA\`O
itrue true name   #unit	SOOPOE\\O
itrue true name   #w0	TPPPTLMO
itrue true name   #w1	IPPPPPTT
itrue true name   #w2	MOPPQMWP
itrue true name   #w3	TPPPLOQP
itrue true name  ^ #01	KPPPNMZR
itrue true name  ^ #01size	OPPPPOSP
itrue true name  ^ #02	NPPPNNVQ
itrue true name  ^ #03	LPPPNOWQ
itrue true name  ^ #05	SOOPLPUO
itrue true name  ^ #unit	NOOPNNXP
itrue true name  ^ #w0	KOOPOOWQ
itrue true name  ^ #w1	EPPPOO]P
itrue true name  ^ #w2	MPPPONWP
itrue true name  ^ aunit	JPPPPMZQ
itrue true name  and #02	OPPPPNSP
itrue true name  and #exact	OPPPOKYO
itrue true name  and #unit	OPPPOLWO
itrue true name  and #w0	LPOPOOWQ
itrue true name  and aunit	NPPPOMXP
itrue true name  comma #03	MPPPNOVP
itrue true name  comma #exact	OPPONJXR
itrue true name  comma #unit	NPPPOKYO
itrue true name  comma #w0	NPOPNOTR
itrue true name  comma aunit	PPPPPKTR
itrue true name  line #exact	OPPPNMXO
itrue true name  stop #02	XPPPPOIP
itrue true name  stop #exact	OPPPOLXO
itrue true name  stop #w0	WPPPOPJP
itrue true name  with #01	SPPPOMQP
itrue true name  with #02	OPPPMKYP
itrue true name  with #03	MPPPONWP
itrue true name  with #unit	OPPPNLYP
itrue true name  with #w0	MPOPPMVS
itrue true name  with #w2	NPPPNMXP
itrue true name  with a	OPPPUITP
itrue true name colon ^ #exact	PPPPPOMT
itrue true name colon line #unit	PPPPPLTP
itrue true name colon stop #02	OPPPOMUP
itrue true name colon stop #exact	PPPPPLUP
itrue true name colon stop #unit	PPOPPIYP
itrue true name comma ^ #exact	OOPPOMbD
itrue true name comma ^ #unit	OPPPPNWM
itrue true name comma ^ #w0	OPPPPNXL
itrue true name comma ^ #w2	LOPPOOWP
itrue true name comma comma #unit	OOPPPLTR
itrue true name comma comma aunit	NPPPOMVP
itrue true name comma line #w0	NPPPONWO
itrue true name comma with #02	OPPPPMSP
itrue true name comma with #unit	PPPPPLUP
itrue true name comma with #w1	UPPPOMOP
itrue true name line stop #02	TPPPPMOP
itrue true name stop ^ #w0	OPPPPPXJ
itrue true name with ^ #unit	PPPPPSMP
itrue true part   #exact	OPPPPE^O
itrue true part   #unit	PPPPPMTP
itrue true part  ^ #02	SPPPSPIR
itrue true part  ^ #unit	OPQPOOPS
itrue true part  ^ #w0	PPOPQOIX
itrue true part  ^ #w1	ZOOPNOLO
itrue true part  ^ aunit	QPPPPPLT
itrue true part  comma #exact	OPPPPMVN
itrue true part  with #02	OPPPVNNP
itrue true part comma ^ #exact	PPPPPOJX
itrue true part comma ^ #w0	OPPPPPKV
itrue true part comma with aunit	OPPPPKVP
itrue true part stop line #exact	PPPPPMSP
itrue true part stop line #unit	PPPPPLVO
itrue true undefined   #01	VOPPPKPP
itrue true undefined   #05	IXPPPOPP
itrue true undefined   #exact	XPPPPIPP
itrue true undefined   #unit	VSPPPHPP
itrue true undefined   #w2	OXPPPJOP
itrue true undefined   a	OOPPPRPP
itrue true undefined  ^ #05	JPPPPPPV
itrue true undefined  ^ #exact	WPPPPOLN
itrue true undefined  and #05	TMPPPOPO
itrue true undefined  colon #01	MOPPPUOP
itrue true undefined  colon #03	TOPPPNPP
itrue true undefined  colon #04	VNPPPMPP
itrue true undefined  colon #unit	MJPPPZOP
itrue true undefined  comma #03	VOPPPLPP
itrue true undefined  comma #w0	UPPPPMOP
itrue true undefined  comma #w1	UPPPPKPP
itrue true undefined  comma #w2	XPPPPJNP
itrue true undefined  stop #01	[OPPPHOP
itrue true undefined colon stop #exact	MMPPPZLP
j0 false #01	JOPPPWPP
j0 false #02	GNPPP[QP
j0 false #03	GSPPPWPP
j0 false #04	IRPPPUPP
j0 false #05	DSPPPOPZ
j0 false #exact	TPPPPRLO
j0 false #unit	KMPPP[OO
j0 false #w5	LJPPP[PP
j0 false a	=OPPPdPP
j0 false aunit	IOPPPYOP
j0 false chatter()	ULPPPPPP
j0 false detail	MXNPNPPP
j0 false detail()	E\\PPOPPP
j0 false energy	KMOOOJDk
j0 false figure	KVPPPPPP
j0 false food()	7rMONOOO
j0 false food1	KWPPOPPP
j0 false food2	G[PPOPPP
j0 false food3	I\\OPNOPP
j0 false measure	UPPPOMPO
j0 false measure()	MVPPPNPP
j0 false seller	HYPPPPPP
j0 false unknown2	KVPPPOPP
j0 false unknown3	HYPPPPPP
j0 true #unit	TOPPPMPP
j0 true a	IPPPPXPP
j0 true aunit	JPPPPWPP
j0 true detail()	HYPPPOPP
j0 true energy	JOPPPIMb
j0 true food()	:jOPOOPP
j0 true food2	IXPPOPPP
j0 true food3	JXPPOPPP
j0 true unknown3	IWPPPPPP
j1 false #0,02	MJPPPZPP
j1 false #0/00	LOPPPUPP
j1 false #00	LPPPPTPP
j1 false #exact	QMPPPUOO
j1 false #unit	MRPPPTOO
j1 false #w0	OTOPPPOO
j1 false #w1	MNPPPWOP
j1 false #w2	LROOOVOO
j1 false a	EOPPO_OP
j1 false asize	LMPPPXOP
j1 false aunit	JPPPPYOO
j1 false chatter()	JXPPPOPP
j1 false detail	RWMOMNOO
j1 false detail(-	L\`KOMNOO
j1 false energy	VNPPPXOF
j1 false food()	[RKNNNOO
j1 false food(-	GcNPMNOO
j1 false food-)	WLPPOOPP
j1 false food1	QROPOOPP
j1 false food2	USNONOPO
j1 false food3	UQMPOOPP
j1 false measure	KROOOYOO
j1 false measure()	LNPPOWPP
j1 false measure(-	LZNPOOPP
j1 false milk(-	MXPPMOPP
j1 false seller	OTPPOOPP
j1 false seller(-	KWPPPOPP
j1 false unknown3	VMOPOOPP
j1 true #0/00	UNPPPNPP
j1 true #00	VMPPOOPP
j1 true #01	WPPPPMNP
j1 true #02	[NPPPHOP
j1 true #03	ZMPPPJOP
j1 true #04	WOPPOLOO
j1 true #05	^KPPOLOO
j1 true #exact	VOPPPLOP
j1 true #unit	WLPPPRMO
j1 true #w0	XOPPPOOK
j1 true #w1	SPPPPOOP
j1 true #w2	VRPPPJOP
j1 true #w3	TPPPPMPP
j1 true #w4	XLPPPMPP
j1 true a	YOPPPIPP
j1 true aunit	ZPPPPIOP
j1 true chatter	YNOOONOO
j1 true detail	VPNPNOPP
j1 true detail()	YHPPPPPP
j1 true detail(-	OWNOOOPP
j1 true energy	VOPPPKQO
j1 true figure	]FPPPOPP
j1 true food()	bJLNNNOO
j1 true food(-	NZOONNOO
j1 true food-)	VOPPMOPP
j1 true food1	ZKOONNPO
j1 true food2	YNNONOPO
j1 true food3	YLNPOOPP
j1 true measure	XPOPNNOO
j1 true measure()	TQPPPLPP
j1 true measure(-	JVPPPPPP
j1 true unknown1	YMOOONOO
j1 true unknown2	ZMOOONOO
j1 true unknown3	_FOOONOO
j2 false #0/00	LOPPOVPP
j2 false #01	MOPPPTPP
j2 false #02	KSPPPTOP
j2 false #03	LQPPPTPP
j2 false #exact	POPPPROP
j2 false #unit	OVPPPMPP
j2 false #w0	KPPPPVPP
j2 false #w2	MTPPPQOP
j2 false chatter(-	QRPPOOPP
j2 false detail()	TNOPPPPP
j2 false detail(-	STLPOOPP
j2 false figure	LTPPPPPP
j2 false food()	SYIOOOPO
j2 false food(-	VVJPNNPP
j2 false food2	OTOPOOPP
j2 false measure	IQOPOZOO
j2 false measure()	MKPPOYPP
j2 false seller	MVPPPOPP
j2 true #w0	OMPPPWPN
j2 true #w2size	NOPPPUOP
j2 true #w3	NOPPPUOP
j2 true a	XOPPPJPP
j2 true chatter	YMOOONPO
j2 true chatter(-	UNPPPOPP
j2 true detail()	VKOPPPPP
j2 true detail(-	VONPOOPP
j2 true food()	\\OKOONOO
j2 true food(-	WONOONPO
j2 true food-)	WKPPOOPP
j2 true food1	VMPPOOPP
j2 true food2	ZIOPONPP
j2 true food3	VKPPPOPP
j2 true unknown1	WLPPPNPP
j2 true unknown2	YKPPOOPP
j2 true unknown3	XJPPPOPP
j3 false #02	KTPPPQPP
j3 false a	HPPPPYPP
j3 false aunit	LPPPPTPP
j3 false chatter	LTPPPPPP
j3 false chatter(-	MUPPPOPP
j3 false detail(-	KWOPPPPP
j3 false food()	IYOPPPPP
j3 false food(-	H]NPOOPP
j3 false food1	IXPPPOPP
j3 false food2	HYPPPPPP
j3 false food3	LTPPPPPP
j3 false measure(-	NRPPPPPP
j3 false seller	JWPPPOPP
j3 false unknown3	KVPPPOPP
j3 true #02	KQPPPVOP
j3 true #exact	JPPPPYNP
j3 true #unit	LNPPPWOP
j3 true #w0	MNPPOWOO
j3 true #w1	NPPPPTOP
j3 true #w2	MLPPPZNP
j3 true a	LOPPPUPP
j3 true chatter(-	VNPPOOPP
j3 true detail	UNOPOPPP
j3 true detail(-	JYOPOOPP
j3 true energy	PPPPPVPJ
j3 true measure()	PVPPPKPP
j3 true seller	ULPPPOPP
j3 true unknown2	YIPPPOPP
k^ alcohol	RSMPPOOO
k^ bean	PVNPOOPP
k^ bread	RXMONNOO
k^ cafe	QWOOMMPO
k^ cereal	L]LONNOO
k^ cured	PUMPOOPP
k^ dish	Q[MOMMOO
k^ drink	TSNOOOOO
k^ egg	M[KOOOPO
k^ fish	M[MOONOO
k^ fruit	PWMOOOOO
k^ grain	RSNOOQOO
k^ meat	P[KONNOO
k^ milk	RTMPOOPP
k^ nut	VPNONOPP
k^ sandwich	Q\\MOLNOO
k^ sauce	UOOPNOPP
k^ shake	K\\NONNPO
k^ snack	NYNOONOO
k^ soup	N\\MONNOO
k^ spice	VMOOPOPP
k^ sugar	UMOPPPPP
k^ sweet	P[MONNOO
k^ vegetable	TUMOMOOO
k^ yogurt	JYOPOOPP
kadobo grain	PLPPTPPP
kaffogato cafe	NLVPPPPP
kaffogato sweet	NLWPOPPP
kalmond egg	TONPOPPP
kalmond milk	PNNPVPOP
kalphonso fruit	PMOPUPPP
kamericano milk	OULQOPPP
kamti dish	PTPPLPPP
kantipasti cured	PMWPLPPP
kapple nut	OUMPOPPP
kapple snack	STOPKPPP
kapple spice	OJPPXPPP
kapple sweet	QULPNPPP
kavocado cheese	PQLPSPPP
kavocado egg	PXKPNPPP
kavocado grain	PLPPUPPP
kavocado spice	PVMPMPPP
kayam grain	PKUPPPPP
kbacon sandwich	PMOPUPPP
kbacon sugar	PVOPKPPP
kbagel egg	PLUPOPPP
kbagel fat	PWLPNPPP
kbagel fruit	USIPPPPP
kbagel nut	SRLPPPPP
kbagel sauce	TSOOLPPP
kbaguette cured	PLTPPPPP
kbaguette dish	POVPLPPP
kbakar bread	PQTPLPPP
kbaleada sauce	PNVONPPP
kball cafe	PUOPLPPP
kball nut	PLUPPPPP
kbanana bread	PJPPVPPP
kbanana cereal	POLPVPPP
kbanana fruit	OTLPQPPP
kbanana milk	ORLPSPPP
kbanana nut	RXKPKPPP
kbanana snack	PUOPLPPP
kbanana sugar	QUOOLPPP
kbanana sweet	SLMPVPPP
kbao dish	PVKPPPPP
kbao meat	PWNPLPPP
kbao milk	PUKPPPPP
kbao vegetable	OMPPUPPP
kbar sugar	VMLNSPPP
kbar sweet	NLXPNPPP
kbarebell sweet	PPXPHPPP
kbarra dish	PWOPJPPP
kbath sauce	PVMPMPPP
kbath snack	PULPPPPP
kbean bean	VLPPNPPP
kbean bread	OTMPPPPP
kbean meat	PTMPPPPP
kbean sauce	PVPPKPPP
kbeef dish	OPLPVPPP
kbeef grain	PRKPTPPP
kbeef potato	POMPTPPP
kbeef sauce	PHPPXPPP
kbeef soup	PLOPUPPP
kbeef vegetable	PLLPYPPP
kbeer meat	QUOPKPPP
kbeet vegetable	PNOPSPPP
kbeignet sugar	UKRPNPPP
kbenedict egg	PLTPPPPP
kbento dish	RJWPMPPP
kbento grain	PJWPOPPP
kberry fruit	PKSPRPPP
kbhaat drink	PULPOPPP
kbhaji bread	OLWPMPPP
kbhaji fat	NUOPOPPP
kbhurji bread	PVJPPPPP
kbhurji egg	PLUPPPPP
kbibimbap egg	NMOVPPPP
kbibimbap sauce	PMWPLPPP
kbing milk	PULPOPPP
kbing sugar	PPLPTPPP
kbing sweet	ONUOOPPP
kbing vegetable	PLVPNPPP
kbiryani dish	PNXPJPPP
kbiryani meat	OLUPOPPP
kbiryani sauce	OYIQNPPP
kbiscuit cured	PSLPRPPP
kbiscuit sweet	NRNPSPPP
kbite cured	PMUPNPPP
kbite sweet	PTRPKPPP
kblini snack	PUOPMOPP
kblizzard sweet	PPVPJPPP
kblt bread	PMUPNPPP
kblt cured	PJVPPPPP
kblueberry sugar	OUOQLPPP
kboard cheese	PMWPMPPP
kboba milk	PLPPTPPP
kbokkeum dish	PSMPPPPP
kbokkeum grain	PWLPMPPP
kbol grain	PKVPPPPP
kbone meat	ONLPWPPP
kbournvita milk	PIWPPPPP
kbowl bean	PH[PMPPP
kbowl bread	NOMVPPPP
kbowl cafe	PVKPPPPP
kbowl cereal	OKXPNPPP
kbowl cheese	PGWPRPPP
kbowl dish	SOUPJPPP
kbowl drink	PWJPPPPP
kbowl egg	PMSPQPPP
kbowl fish	NLVPQPPP
kbowl fruit	NKXPPPPP
kbowl grain	ME[SRPPP
kbowl meat	PITPTPPP
kbowl nut	PIZPNPPP
kbowl sauce	PJTQQPPP
kbowl soup	PPTPLPPP
kbowl vegetable	NF_OOPPP
kbowl yogurt	PIWPPPPP
kbox sauce	OLUPPPPP
kbread bread	OTTPJPPP
kbread fruit	OLQPTPPP
kbread vegetable	OSOPPPPP
kbreast dish	QLNPUPPP
kbreast grain	PVOOLPPP
kbreast vegetable	PWNPMPPP
kbrew milk	PSMPPPPP
kbrew sauce	PSJPSPPP
kbroccoli dish	PKOPWPPP
kbroccoli fat	PROPOPPP
kbroccoli grain	OSKSQPPP
kbroccoli sauce	PWOPJPPP
kbrowny sweet	PXLPLPPP
kbuchu vegetable	PVPPJPPP
kbun fat	ORMPSPPP
kbungeoppang sweet	PNUPMPPP
kburger bean	PMSRNPPP
kburger bread	NNUQOPPP
kburger cheese	NPRRMPPP
kburger meat	TJSQNPPP
kburger potato	SSLPNPPP
kburger sweet	VNMPOPPP
kburger vegetable	QQQPMPPP
kburrata vegetable	PWNPLPPP
kburrito bean	OLQPSPPP
kburrito grain	PKSPRPPP
kburrito meat	PNXPIPPP
kburrito sauce	RJVRMPPP
kburrito snack	OVLPPPPP
kbutter bread	LLQPYPOP
kbutter cafe	OWOPKPPP
kbutter egg	PWNPKPPP
kbutter fat	QJPPVPPP
kbutter fruit	OVLPOPPP
kbutter meat	PNLPVPPP
kbutter nut	OMKPYPPP
kbutter snack	TIPPTPPP
kbutter spice	OVMPNPPP
kbutter sugar	PWNPKPPP
kbutter sweet	RLNPUPPP
kcabbage meat	PPKPVPPP
kcake meat	PULPPPPP
kcake nut	TULNNPPP
kcake potato	PKUPPPPP
kcake sandwich	UQOPLPPP
kcake sugar	PLQOSPPP
kcake vegetable	QTPNNPPP
kcalzone cheese	PMSPPPPP
kcappuccino cafe	TNMPQPPP
kcappuccino milk	RMTPMPPP
kcaramel sweet	PNNPTPPP
kcarbonara cured	PMSPPPPP
kcarrot vegetable	PQLOVOOO
kcart sandwich	PPVPJPPP
kcashew dish	PMPPTPPP
kcatfish vegetable	PVOPLPPP
kcelery nut	PVLPOPPP
kcelery sauce	MQOTOPPP
kcereal milk	PWKQNPPP
kcevich fish	POUPKPPP
kcha meat	POJPWPPP
kcha vegetable	QMTPNPPP
kchai cafe	OMUPPPPP
kchai milk	PLUPNPPP
kchai sauce	PLVPOPPP
kchai sugar	OVKPQPPP
kchapati dish	OVOPLPPP
kchapati vegetable	PVNPLPPP
kchawal dish	PMUPOPPP
kchawal grain	PIWPPPPP
kchawal potato	PSNPPPPP
kcheddar snack	PUOPMPPP
kcheerio milk	PXKPNPPP
kcheese bread	PJRPUPPP
kcheese cafe	RVOPJPPP
kcheese cheese	OJ[PMPPP
kcheese cured	OXIPQPPP
kcheese dish	SFNRWPPP
kcheese fat	POMPUPPP
kcheese fruit	QUKPPPPP
kcheese meat	ORLPTPPP
kcheese sauce	QLOOUPPP
kcheese spice	PVMPMPPP
kcheese sweet	LKUPTPPP
kcheeseburger potato	OYKQNPPP
kcheeseburger vegetable	OMTQOPPP
kcheesecake sweet	NMRPTPPP
kchef dish	PLNPVPPP
kcherry sweet	PUQPKPPP
kchicken cured	PJNPXPPP
kchicken dish	PTJPSPPP
kchicken grain	NTKPSPPP
kchicken meat	QJOPWPPP
kchicken nut	PLQPSPPP
kchicken sauce	RIPPVPPP
kchicken vegetable	OQOPRPPP
kchikuzenni grain	PTNPMPOR
kchilaquile egg	PWIPPPPP
kchilaquile snack	PLTPPPPP
kchili bread	OWMPMPPP
kchili vegetable	PLNPVPPP
kchinese dish	PMSPPPPP
kchip dish	PUPPLPPP
kchip fruit	OXKPOPPP
kchip nut	PLMPWPPP
kchip sauce	OUPPLPPP
kchip spice	PMVPNPPP
kchip sweet	PMMPVPPP
kchip vegetable	OWJPPPPP
kchirashi dish	SPTPIPPP
kchirashi fish	PNWPKPPP
kchirashi grain	ONOPUPPP
kchocolate fruit	PRLPSPPP
kchocolate nut	TJLPWPPP
kchocolate sugar	RMMPTPPP
kchoi grain	PUOPLPPP
kchop fruit	PTMPOPPP
kchop potato	OWKPOPPP
kchop vegetable	PULPOPPP
kchow bread	MPSPPPPP
kchurro sweet	PTNPOPPP
kchutney cafe	OVOPKPPP
kciabatta sauce	PPSPMPPP
kclam spice	POLPUPPP
kcob egg	PUOPLPPP
kcocktail alcohol	MNYOMPPP
kcocoa milk	PNRPPPPP
kcocoa sweet	PUJPQPPP
kcoconut dish	PMOPTPPP
kcoffee bread	PUPPLPPP
kcoffee cafe	OISPWPPP
kcoffee dish	TOPPMPPP
kcoffee fruit	PVNPMPPP
kcoffee sauce	OZKPLPPP
kcoffee sweet	SQQPKPPP
kcoleslaw sauce	PLTPPPPP
kcollagen fruit	POUPKPPP
kcombo potato	OMSPSPOP
kcongee bread	PULPPPPP
kcongee fish	PLTPPPPP
kcooked grain	PIPPWPPP
kcooky milk	PVMPMPPP
kcooky sweet	OONPUPPP
kcorn bread	TJOPTPPP
kcornflake milk	PYKPLPPP
kcorona fruit	PUMPNPPP
kcosta cafe	PKPPUPPP
kcouscous vegetable	PXJPNPPP
kcow vegetable	PTPPMPPP
kcracker cafe	OUMPOPPP
kcracker cheese	PXLPLPPP
kcracker vegetable	PSNPOPPP
kcream cafe	PIQPVPPP
kcream cheese	PLOPUPPP
kcream fruit	MXOPMPPP
kcream vegetable	PJPPWPPP
kcrepe sauce	POUPLPPP
kcrepe sweet	PPUPKPPP
kcrisp sweet	PUOPLPPP
kcrispbread sauce	PSMPPPPP
kcroissant cafe	NWOPLPPP
kcrumble sweet	NXKRMPPP
kcrumpet sugar	NUNPOPPP
kcucumber spice	PSPPNPPP
kcucumber vegetable	PTMPPPPP
kculture cheese	PMMPVPPP
kcupcake sugar	OLUPPPPP
kcurry bread	PWJPPPPP
kcurry egg	PHWPQPPP
kcurry grain	RXGQOPPP
kcurry nut	PKVPOPPP
kcurry potato	RLRPOPPP
kcut fruit	PMPPTPPP
kdabeli potato	PPLPTPPP
kdal bean	PKTPRPPP
kdal bread	QSNPNPPP
kdal dish	PVNPLPPP
kdal grain	MYJPOPPP
kdal meat	PUMPNPPP
kdaliya vegetable	PMTPOPPP
kdate nut	OULPPPPP
kdaz cafe	PLPPTPPP
kdeal sandwich	POXPKPPP
kdeal snack	POTPOPPP
kdeopbap dish	SMSPMPPP
kdhansak grain	PVJPPPPP
kdigestive cafe	KVPPOPPP
kdinner grain	PLUPPPPP
kdinner sauce	PKVPOPPP
kdinosaur cafe	OKVPPPPP
kdomino drink	PVPPJPPP
kdon dish	UOOPMPPP
kdon grain	SKUPMPPP
kdoodh milk	PLUPPPPP
kdosa dish	P[KPKPPP
kdosirak meat	ONVPLPPP
kdough sauce	PMPPTPPP
kdoughnut cafe	PSSPJPPP
kdouhua sweet	PUNPNPPP
kdrink drink	OMUPPPPP
kdry cereal	PNPPRPPP
kduck sandwich	UNPPMPPP
kdumpling sauce	PXIPOPPP
kdumpling sweet	WLOPNPPP
kdumpling vegetable	RWIPOPPP
kdurian nut	UMPPOPPP
kedamame alcohol	OUNPNPPP
kedamame dish	PMOPSPPP
kegg bread	MXJPRPPP
kegg cafe	NYOPLPPP
kegg cheese	QRKPRPPP
kegg cured	QRJOUPPP
kegg dish	NSMPSPPP
kegg drink	PTRPJPPP
kegg egg	OKUPSOPP
kegg fish	PSKPRPPP
kegg fruit	RVIPOPPP
kegg meat	RUNPMOPP
kegg sandwich	OPNPTPPP
kegg sauce	OVNPNPPP
kegg sweet	SRLPOPPP
kegg vegetable	PRIPVPPP
keggplant vegetable	PLPPUPPP
keinspanner cafe	PMTPPPPP
kempanada vegetable	PJWPPPPP
kenchilada dish	PRKPSPPP
kenchilada vegetable	PLUPPPPP
kenergy sweet	PNXPKPPP
kfafda dish	PTPPLPPP
kfalafel sauce	PTOPMPPP
kfalooda drink	PMVPLPPP
kfan egg	PKUPPPPP
kfan grain	OJZONPPP
kfan meat	PPJPWPPP
kfashioned alcohol	PPTPLPPP
kfashioned sugar	PMUPOPPP
kfattoush vegetable	PMVPMPPP
kfeta egg	PKOPVPPP
kfeta vegetable	PPLPTPPP
kfillet vegetable	PTNPNPPP
kfinger bean	PVPPKPPP
kfish dish	OLOPVPPP
kfish fruit	OQMPSPPP
kfish grain	QJOPVPPP
kfish snack	PKUPPPPP
kfish vegetable	PVNPLPPP
kfishcake vegetable	PVJPPPPP
kflake milk	QVJPPPPP
kflatbread cheese	PJWPPPPP
kfloat sweet	PJVPPPPP
kfoam cafe	PJOPVPPP
kfrappuccino milk	PLUPOPPP
kfried dish	PMOPTPPP
kfrittata potato	NOUPOPPP
kfrozen fruit	PLPPTPPP
kfru fruit	PMNPUPPP
kfruit fruit	NMVPOPPP
kfry drink	PVNPLPPP
kfry sauce	PVPPKPPP
kfry vegetable	POMPUPPP
kfun bread	RNNPRPPP
kga dish	PMVPMPPP
kgado sauce	TMQPNPPP
kgai dish	PLTPPPPP
kgammon egg	PVMPMPPP
kgammon fruit	PUMPNPPP
kgao meat	PMVPMPPP
kgarlic grain	PMOPUPPP
kgelato nut	PLXPLPPP
kgin alcohol	OLNPYOOP
kgnocchi sauce	PVQPJPPP
kgo sweet	POWPKPPP
kgobi bread	PSMPPPPP
kgousto meat	PPKPUPPP
kgow dish	OUNPNPPP
kgranola fruit	OWLPNPPP
kgranola milk	PWLPNPPP
kgranola yogurt	PULPOPPP
kgrape cafe	PIPPWPPP
kgrapefruit sugar	MUOSLPPP
kgreen grain	PUPPKPPP
kgreen sauce	PJONXPPP
kgreen soup	PTPPLPPP
kgrey milk	PUKPPPPP
kgrit drink	PPMPSPPP
kguacamole dish	PUPPKPPP
kguacamole snack	PVNPLPPP
kguan snack	PKOPVPPP
kgukbap grain	ONWPLPPP
kguksu egg	PWJPPPPP
kguksu soup	PPLPTPPP
kgum fruit	PMTPOPPP
kgumbo grain	PXIPPPPP
kgyoza sauce	PUMPNPPP
kgyro potato	NMSSPPPP
kgyro sauce	NLWPNPPP
kgyudon egg	PSMPPPPP
kgyudon meat	PPTPMPPP
khaddock potato	PTPPMPPP
khaidilao vegetable	PPUPKPPP
khalloumi grain	PULPOPPP
kham bread	PSOPOPPP
kham sandwich	PNPPRPPP
khash sauce	PWJPOPPP
khash vegetable	PNVPMPPP
khighball alcohol	POTPMPPP
khole bread	NKXPOPPP
khoney fat	PLOPUPPP
khoney nut	PXNPKPPP
khoneycomb sweet	UOPPLPPP
khorlick milk	OJWPPPPP
khoroyoi fruit	PKWPOPPP
khsp spice	POTPLPPP
khuangfeihong fish	PPVPJPPP
khummus bread	PVMPMPPP
khummus vegetable	OULPPPPP
kicecream fruit	PUIPSPPP
kiced cafe	PLOPVPPP
kidli potato	NVMPPPPP
kidli sauce	OULPPPPP
kimmunity spice	POUPLPPP
kjack snack	POLPUPPP
kjagariko snack	PPXPHPPP
kjajangmyeon vegetable	MWLPPPPP
kjalna yogurt	PLNPUPPP
kjatz sauce	PVNPLPPP
kjelly fruit	ONWPLPPP
kjelly nut	OLXPOOOP
kjelly sweet	PVNPMPPP
kjerry fruit	PPKPUPPP
kji grain	PVKPPPPP
kjiaozi vegetable	PSIPSPPP
kjicama fruit	PVPPJPPP
kjjigae grain	OWIPOSOP
kjjigae soup	ONWPLPPP
kjjim grain	PVKPOPPP
kjuice drink	KOWPPPPP
kjuice fruit	OG]PNPPP
kjuice spice	PKXPNPPP
kjuice sweet	PVLPNPPP
kjuice vegetable	PD]POPPP
kk milk	PTLPPPPP
kkachang sugar	PPVPKPPP
kkachumber vegetable	POSPNPPP
kkadhi dish	PWOPKPPP
kkalguksu dish	PRSPLPPP
kkalguksu vegetable	PSMPPPPP
kkatsu vegetable	PQLPSPPP
kkebab sauce	PNVPMPPP
kkebab vegetable	PNMPUPPP
kkedgeree fish	PNSPNPPP
kkhichdi dish	PQSPKPPP
kkimbap bread	TOPPNPPP
kkimbap dish	PPTPLPPP
kkimbap egg	PKVPOPPP
kkimbap shake	PVMPMPPP
kkimchi bean	PMMPVPPP
kkipper bread	PXNPKPPP
kkiwi cafe	PUPPLPPP
kkombucha spice	PNTPNPPP
kkongguksu grain	POTPLPPP
kkorma grain	PUKPPPPP
kkueh dish	PPTPLPPP
kkueh nut	NMYPKPPP
kkueh sauce	PVMPNPPP
kkueh sweet	PMVPMPPP
kkueh vegetable	PKUPPPPP
kkulcha dish	PVMPMPPP
klacroix fruit	PPKPUPPP
klaksa soup	PPKPUPPP
klamb meat	PNOPSPPP
klamb potato	PTMPOPPP
klasagna bread	QRNPPPPP
klasagna vegetable	RVLPMPPP
klassi fruit	NNVPNPPP
klassi yogurt	PIVPQPPP
klatte fruit	QVIPQPPP
klatte milk	PG[POPPP
klatte sauce	OKVQOPPP
klatte sugar	PZCPTPPP
klatte sweet	RYJPJPPP
klatte vegetable	WLMPPPPP
kleek cheese	PMOPSPPP
kleg meat	PNMPVPPP
klemak dish	PTRPLPPP
klemak fish	NOMVQPPP
klemon fruit	PLQPSPPP
klemon spice	PKOPVPPP
klemon vegetable	PMPPSPPP
klentil cheese	PTMPPPPP
klentil vegetable	PRKPSPPP
klettuce sauce	PXLPMPPP
klime drink	PJOPXPPP
klinguine fish	PRLPRPPP
kliver vegetable	PTSPJPPP
klobster grain	PKRPSPPP
klontong snack	PNUPMPPP
kluwei vegetable	POUPKPPP
kmac dish	OLPPVPPP
kmac potato	TPPMPPPP
kmackerel bread	PWOPJPPP
kmaggi egg	PTLPPPPP
kmagnum nut	OOUPMPPP
kmalantou bean	POMPUPPP
kmalatang grain	OLXPMPPP
kmalatang vegetable	PMVPNPPP
kmango fruit	SSLPNPPP
kmango sauce	PMPPSPPP
kmango spice	OUPPLPPP
kmargherita vegetable	PLTPPPPP
kmarinara grain	NKWPQPPP
kmartini cafe	POUPLPPP
kmasala bread	PUMPOPPP
kmash potato	PJVPPPPP
kmash vegetable	PYKPLPPP
kmaska cafe	PVLPNPPP
kmatcha sauce	OKUQPPPP
kmate sweet	PPTPLPPP
kmayonnaise bread	NOMPWPPP
kmayonnaise dish	PIMPZPPP
kmayonnaise potato	PLPPTPPP
kmayonnaise vegetable	PTMPOPPP
kmeal dish	UMQPMPPP
kmeal drink	PJVPPPPP
kmeal grain	NMVPPPPP
kmeatball dish	PJUPRPPP
kmeatball grain	PYIPOPPP
kmeatball potato	PUMPNPPP
kmeatball sauce	PLPPUPPP
kmeatloaf meat	PPLPTPPP
kmee dish	RMSPNPPP
kmee egg	PKVPPPPP
kmee meat	ONUPNPPP
kmee sauce	MSNRPPPP
kmein vegetable	OSKSPPPP
kmelon cured	PWMPLPPP
kmelon fruit	PVNPLPPP
kmelt bread	RKRPRPPP
kmelt sandwich	PPTPMPPP
kmi bread	PNUPMPPP
kmi vegetable	MONSRPPP
kmian egg	PLUPOPPP
kmian soup	MNUSMPPP
kmilk cafe	SLKPWPPP
kmilk fruit	NYLPNPPP
kmilk milk	PJWPPPPP
kmilk sauce	QKNPVPPP
kmilk sugar	NYOQIPPP
kmilk sweet	QQKNTPPP
kmilk vegetable	OSOPOPPP
kmilkshake sauce	PHWQPPPP
kmillet dish	PKNPXPPP
kmimosa alcohol	NOVPLPPP
kmimosa drink	PKVPPPPP
kmince bread	PVMPMPPP
kmince dish	PSOPNPPP
kmince grain	PVNPLPPP
kminestrone bread	NUOPOPPP
kminestrone grain	LMWPOPQP
kmini dish	PPWPJPPP
kmiso sweet	PTMPPPPP
kmix nut	POXPJPPP
kmocktail fruit	OOVPLPPP
kmojito drink	POUPLPPP
kmomo cheese	PLTPPPPP
kmomo sauce	P[JPLPPP
kmorning bread	POUPLPPP
kmuesli milk	PXJPOPPP
kmuesli yogurt	OWLPOPPP
kmuffin cafe	PUOPLPPP
kmuffin cheese	PJUPQPPP
kmuffin fat	OUOPMPPP
kmuffin fruit	OMPPTPPP
kmuffin sugar	PUMPOPPP
kmuffin vegetable	OMTPPPPP
kmushroom vegetable	PQJPUPPP
kmussel bread	OVNPMPPP
knacho bean	PLWPMPPP
knaengmyeon egg	PKUPPPPP
knaengmyeon meat	OVKPPPPP
knando vegetable	PLPPUPPP
kneck meat	VOMPNPPP
kneep potato	PTPPLPPP
knegroni alcohol	POUPMPPP
knespresso sweet	POLPUPPP
knoodle bean	PMUPOPPP
knoodle egg	OYJPNPPP
knoodle grain	QMUPOPPP
knoodle meat	MWLPPPPP
knoodle milk	PKUPPPPP
knoodle soup	ONNPUPPP
ko dish	PNUPMPPP
koat cafe	LNNPYPOP
koat cereal	PMVPNPPP
koat drink	OPUPLPPP
koat powder	PUNPMPPP
koat sugar	PKRPSPPP
koat sweet	QLOPTPPP
koatcake cheese	OWMPMPPP
koatmeal bean	PVJPPPPP
koatmeal drink	RKUPOPPP
koatmeal fruit	P[EPQPPP
koatmeal milk	PD]PQPPP
koatmeal nut	PTOPMPPP
koatmeal sugar	MVNPOPPP
koatmeal sweet	VMKPRPPP
kochazuke cafe	MMWPOPPP
koil vegetable	PTOPMPPP
koj fruit	PKUPPPPP
kokonomiyaki sauce	PNVPMPPP
kokonomiyaki vegetable	NLVPPPPP
komelette bean	PKUPPPPP
komelette bread	OYLPLPPP
komelette cheese	PTKPRPPP
komelette cured	RUKPOPPP
komelette egg	RIUPQPPP
komelette potato	PNMPUPPP
komurice grain	PPLPTPPP
konigiri dish	PMVPMPPP
konigiri egg	PSMPPPPP
konigiri meat	PUKPOPPP
konigiri vegetable	OIXPPPPP
konion egg	PLPPTPPP
konion grain	PTOPMPPP
konion sauce	PMNPVPPP
korange sugar	PMOPTPPP
kpadang dish	PLXPMPPP
kpaella grain	PKTPQPPP
kpalmer cafe	PKVPPPPP
kpancake dish	PWMPLPPP
kpancake fruit	OYIPOPPP
kpancake powder	PMTPPPPP
kpancake sugar	NZHPQPPP
kpancake yogurt	PTLPPPPP
kpaneer vegetable	PNTPNPPP
kpanettone cheese	PUKPPPPP
kpani sugar	PLWPMPPP
kparatha vegetable	PLTPPPPP
kparatha yogurt	PWLPMPPP
kparfait cereal	PMVPNPPP
kparfait fruit	PLUPOPPP
kparfait yogurt	OLWPNPPP
kparmesan bread	PUOPLPPP
kparmi potato	PXOPIPPP
kpasta grain	PKVPNPRP
kpasta meat	OULPPPPP
kpastrami sandwich	OMNPWPPP
kpatty bread	OZIOOPPP
kpav bread	PGZPPPPP
kpav dish	RJXPMPPP
kpav sauce	OJXPPPPP
kpeach drink	PKTPRPPP
kpeach fruit	PKOPVPPP
kpeach sauce	PTPPLPPP
kpeanut dish	UOMPOPPP
kpeanut sweet	NLRPUPPP
kpecan cafe	PJPPVPPP
kpelau dish	OOVPLPPP
kpenne sauce	PWMPMPPP
kpenyet grain	MRNTOPPP
kpepper dish	OKMPZPPP
kpepper grain	RJTOQPPP
kpepper sauce	PTOPNPPP
kpesto vegetable	PUOPLPPP
kpho dish	SPRPKPPP
kpho grain	RLOPSPPP
kpho soup	TKQPPPPP
kpickle cheese	PUMPNPPP
kpie bean	PMPPTPPP
kpie dish	OJQPWPPP
kpie fruit	SKRPPPPP
kpie meat	RNRNQPPP
kpie sauce	PYLPKPPP
kpie vegetable	O]HPMPPP
kpig cured	PLUPPPPP
kpikelet sugar	PTMPOPPP
kpineapple fruit	PUOPLPPP
kpita sauce	PUNPNPPP
kpizza bread	PLSPRPPP
kpizza cured	PMPPSPPP
kpizza dish	PKUPQPPP
kpizza meat	PRQPMPPP
kpizza sugar	RLSPOPPP
kpizza vegetable	NRRPNPPP
kplate dish	PLTPQPPP
kplatter fish	PPUPLPPP
kploughman vegetable	PIWPPPPP
kpng dish	PNVPLPPP
kpoha cafe	PWMPMPPP
kpok dish	POTPLPPP
kpoke grain	NIVQRPPP
kpongal dish	PVNPMPPP
kpop milk	OVLPPPPP
kpopcorn alcohol	PTPPLPPP
kpopcorn fat	NPLPWPPP
kpoppi fruit	POKPVPPP
kpork cured	PNOPRPPP
kpork dish	PLLPYPPP
kpork fruit	OKSPSPPP
kpork vegetable	PLNPVPPP
kpot grain	POUPLPPP
kpot nut	PSMPPPPP
kpot sauce	PUKPPPPP
kpot vegetable	PMXPLPPP
kpotato bean	PSJPSPPP
kpotato dish	PSKPSOPP
kpotato fish	PTLPPPPP
kpotato potato	PHSPUPPP
kpotato sandwich	PLPPTPPP
kpotato sauce	PLNQUPPP
kpotato soup	PLOPUPPP
kpotato vegetable	QXLPKPPP
kpoutine potato	PLVPNPPP
kpringle sauce	PSLPQPPP
kproffee shake	PLTPRPPP
kprosciutto fruit	OUNPNPPP
kpudding fruit	PWJPOPPP
kpudding milk	PGWPSPPP
kpudding nut	PG[POPPP
kpudding sauce	PVLPOPPP
kpudding sweet	PSQPMPPP
kpumpkin bean	PUOPKPPP
kpumpkin dish	PKPPVPPP
kpuri dish	PUPPKPPP
kputtu dish	PXOPIPPP
kqingtuan egg	PNTPNPPP
kquesadilla bread	PLTPPPPP
kquesadilla sauce	PZHPOPPP
kquesadilla vegetable	PNSPPPPP
kquich vegetable	NZJPMPPP
kquinoa bean	PWKPNPPP
kraita yogurt	PMTPOPPP
krajma grain	NVNPNPPP
kramen other	PMVPMPPP
kramen soup	POMQTPPP
kramyeon egg	PWJPPPPP
kraspberry fruit	PKOPVPPP
kratatouille vegetable	PQWPIPPP
kravioli vegetable	PNVPMPPP
kraw vegetable	PNLPWPPP
kreese sweet	VOOPLPPP
kreuben vegetable	PSNPOPPP
krhubarb yogurt	PUPPKPPP
krib grain	PKOPVPPP
krib vegetable	PVLPNPPP
krice bean	PYJPNPPP
krice egg	QPTPKPPP
krice fat	PPJPVPPP
krice fish	PTPPLPPP
krice fruit	PKSPRPPP
krice grain	NGZORPQP
krice meat	QQSPMPPP
krice milk	PKPPUPPP
krice snack	PVNPLPPP
krice soup	NVNPNPPP
krice sugar	PKRPSPPP
krice sweet	TOLPRPPP
kricotta fruit	PVKPOPPP
kricotta sugar	OUMPOPPP
krisoni vegetable	PLSPRPPP
krisotto vegetable	QLTPPPPP
krissole vegetable	PULPOPPP
kroasted grain	PUKPPPPP
krojak bread	PJXPMPPP
kroll bread	NKSPTPPP
kroll cafe	PWLPMPPP
kroll cured	QIYOOPPP
kroll egg	PKUPPPPP
kroll fat	MSOTNPPP
kroll grain	OLXPNPPP
kroll meat	PLUPPPPP
kroll nut	OUMPPPPP
kroll sandwich	VMNPOPPP
kroll sauce	PULQNPPP
krooibo cafe	PKPPUPPP
kroti dish	NWNPMPPP
kroti vegetable	OXLPMPPP
ksabzi dish	PUMPNPPP
ksalad bean	OLWPNPPP
ksalad bread	NWFRRPPP
ksalad cafe	PWKPNPPP
ksalad cheese	NE[SPPPP
ksalad cured	PONUNPPP
ksalad drink	PWJPOPPP
ksalad egg	PKUPQPPP
ksalad fat	PGYPPPPP
ksalad fish	PFXPRPPP
ksalad fruit	ONXPLPPP
ksalad grain	OPVPLPPP
ksalad meat	PMWPLPPP
ksalad nut	NLYOOPPP
ksalad sandwich	PPJPVPPP
ksalad sauce	OGVOUPPP
ksalad soup	PULPOPPP
ksalad sugar	VOLPPPPP
ksalad sweet	OQJPVPPP
ksalad vegetable	OEZRSPPP
ksalmon egg	PRNPPPPP
ksalmon grain	OWJPPPPP
ksalmon potato	OSOPOPPP
ksalmon vegetable	PRNPQPPP
ksalt snack	PMOPUPPP
ksalt sweet	POMPTPPP
ksambar dish	PJVPQPPP
ksandwich bread	ND^ORPOO
ksandwich cafe	P]JPJPPP
ksandwich cheese	PEVPVPPP
ksandwich cured	OGZPQPPP
ksandwich drink	RTMPMPPP
ksandwich egg	PIYPNPPP
ksandwich fish	PLTPRPPP
ksandwich fruit	OTQPLPPP
ksandwich meat	NKWPQPPP
ksandwich sauce	QFZPOPPP
ksandwich snack	RZIPLPPP
ksandwich sugar	OKUPQPPP
ksandwich sweet	OPMPTPPP
ksandwich vegetable	OOTRMPPP
ksangria sandwich	WNNPMPPP
ksatay bean	PLMPWPPP
ksausage bean	PVNPLPPP
ksausage bread	LVLPRPPP
ksausage cured	PQQPNPPP
ksausage dish	PNNPVPPP
ksausage potato	PSKPSPPP
ksausage sandwich	NONPVOPP
kscallop spice	PJWPPPPP
kscallop vegetable	OVMPNPPP
kschnitzel vegetable	PVMPNPPP
kscone sugar	QVMPLPPP
kset bread	NLVPPPPP
kset cafe	PKUPQPPP
kset dish	OJWPPPPP
kset grain	PGZPOPPP
kset vegetable	PLWPMPPP
kshabu vegetable	PMUPOPPP
kshake cafe	PMUPNPPP
kshake drink	OIZPNPPP
kshake fruit	RMSOPPPP
kshake milk	PE[PPPPP
kshake powder	PIXPOPPP
kshake sweet	OMZPJPPP
kshakshuka bread	PVJPPPPP
kshakshuka egg	PKUPPPPP
kshandy alcohol	NPVPLPPP
kshaobing sandwich	PWOPKPPP
kshortbread sweet	PPVPJPPP
kshrimp alcohol	PULPOPPP
kshrimp dish	PKNPXPPP
kshrimp grain	PPNPSPPP
ksilverside sauce	PVNPLPPP
ksiumai dish	QVNPKPPP
ksizzle sandwich	PMVPMPPP
kskyr fruit	PVLPMPPP
kslice nut	PUKPPPPP
kslice sandwich	PPUPKPPP
kslider meat	PNVPLPPP
ksmoothy bread	PWLPMPPP
ksmoothy cereal	PMVPMPPP
ksmoothy drink	THRPQPPP
ksmoothy egg	PUKPPPPP
ksmoothy fruit	QD_PMPPP
ksmoothy milk	PFZPQPPP
ksmoothy nut	PE[PRPPP
ksmoothy powder	PHTPTPPP
ksmoothy sugar	PIWPPPPP
ksmoothy vegetable	RHYPNPPP
ksmoothy yogurt	PIZPMPPP
ksmore sweet	PMYPJPPP
ksnakebite alcohol	POTPNPPP
ksnapple fruit	PJOPVPPP
ksoba fish	PULPPPPP
ksorbet fruit	PNSPOPPP
ksotteok dish	WPPPJPPP
ksoup bread	OaGOJPPP
ksoup cured	NOTPOPPP
ksoup dish	QKQQSPPP
ksoup fruit	QJUPQPPP
ksoup grain	JORROPTP
ksoup meat	PMSPPPPP
ksoup sandwich	PVNPLPPP
ksoup soup	NOVQMPPP
ksoup sweet	USJPNPPP
ksoup vegetable	ML\\PKPPP
ksoyjoy fruit	POTPNPPP
kspider sweet	PLUPPPPP
kspinach potato	SPOMRPPP
kspinach sweet	PWLPMPPP
kspinach vegetable	PLMPWPPP
ksplit sweet	PLWPMPPP
kspritzer alcohol	PNXPKPPP
ksprout dish	PLOPVPPP
ksquare dish	UPOPMPPP
ksquash dish	PNMPVPPP
ksteak grain	OWKPOPPP
ksteak potato	STNMNPPP
ksteak vegetable	OYJPOPPP
kstew bread	OWJPPPPP
kstew dish	LSOTNPPP
kstew grain	PVKPPPPP
kstick fruit	NUNPOPPP
kstirfry egg	PLTPPPPP
kstirfry fat	PKUPPPPP
kstirfry grain	OZGQOPPP
kstirfry meat	PKSPSPPP
kstirfry nut	PMTPPPPP
kstirfry sauce	PKUPPPPP
kstirfry soup	POUPLPPP
kstirfry vegetable	PHTPUPPP
kstore cafe	PLPPTPPP
kstore snack	PNPPSPPP
kstrawberry sauce	PRLPRPPP
kstroopwafel cafe	KWPPOPPP
kstuffing vegetable	PTMPOPPP
ksuan bread	PSNPPPPP
ksub cured	PNVPMPPP
ksub vegetable	PMQPRPPP
ksugar fruit	PTNPOPPP
ksukiyaki egg	PVJPPPPP
ksum dish	PHWPQPPP
ksundae sweet	SLVMMPPP
ksundubu grain	OUMPPPPP
ksupper dish	PLVPNPPP
ksupper snack	PLVPNPPP
ksushi dish	PIRPVPPP
ksushi fish	PPLPTPPP
ksushi fruit	VKOPPPPP
ksushi vegetable	PQKPTPPP
ksweet yogurt	PLPPTPPP
ktaco bean	PRNPPPPP
ktaco bread	PKUPQPPP
ktaco cheese	PLVPNPPP
ktaco drink	PSMPPPPP
ktaco egg	PLTPPPPP
ktaco fish	OKXPOPPP
ktaco fruit	RJVPOPPP
ktaco meat	PNKPXPPP
ktagine grain	OWKPOPPP
ktaiyaki sweet	NOVPMPPP
ktamale meat	OMTPOPPP
ktanghulu sweet	PLTPPPPP
ktea cafe	OKRQSPPP
ktea drink	QNLOUPPP
ktea egg	SMLPTPPP
ktea fruit	OKYPNPPP
ktea grain	VNKPQPPP
ktea milk	NXKRNPPP
ktea sandwich	POVPLPPP
kteishoku grain	PKUPOPPP
kteishoku soup	PIXPOPPP
ktempeh grain	OWLPNPPP
ktempeh vegetable	OULPPPPP
ktemple drink	PLVPMPPP
kthai grain	SJSPPPPP
kthali bread	PB^PPPPP
kthali dish	PLWPNPPP
kthali drink	PSMPPPPP
kthali snack	PIWPPPPP
ktikka bread	PLRPSPPP
ktikka spice	OMUPOPPP
ktiramisu cheese	ONTPPPPP
ktiramisu vegetable	PLTPPPPP
ktkg egg	PKUPPPPP
ktkg sauce	PKUPPPPP
ktoast bread	PC^PPPPP
ktoast cafe	SQQPKPPP
ktoast cured	RTNLOPPP
ktoast fat	QTNPNPPP
ktoast fruit	RTLPPPPP
ktoast nut	PTNPOPPP
ktoast soup	MVNPOPPP
ktoast sugar	N\\KPLPPP
ktoasty bread	PMTPOPPP
ktoasty cheese	RIVPOPPP
ktoasty cured	PJVPOPPP
ktoasty vegetable	PLTPPPPP
ktoddy drink	PPTPLPPP
ktofu bean	PKSPSPPP
ktofu egg	PVMPNPPP
ktofu grain	O[HPMPPP
ktofu sauce	OOUPMPPP
ktofu vegetable	PPLPVPPP
ktomato cheese	PTKPRPPP
ktomato dish	RJNPVPPP
ktomato egg	PMPPSPPP
ktomato grain	PJSPTPPP
ktomato sauce	OKNQWPPP
ktomato soup	OLPPTPPP
ktonic drink	PPKPUPPP
ktonic fruit	PKVPPPPP
ktop sweet	OSRPMPPP
ktorta meat	MMVPPPPP
ktortellini sauce	PPKPUPPP
ktortilla dish	PKPPUPPP
ktortilla egg	PTMPOPPP
ktrifle sugar	POTPMPPP
ktrifle sweet	PPWPIPPP
ktteokbokki sauce	PKTPQPPP
ktteokguk meat	PPSPMPPP
ktuan bread	OMWPMPPP
ktuna sauce	O[KPMPPP
ktuna snack	PWMPLPPP
kturkey cheese	PMPPSPPP
kturkey grain	PXKPNPPP
ktzatziki vegetable	PTPPMPPP
kudon dish	PUQPKPPP
kudon grain	PKUPPPPP
kuncrustable fruit	OOUPLPPP
kup bread	PLUPOPPP
kupma vegetable	PJVPPPPP
kvada sweet	OXJPOPPP
kvegetable cheese	POMPTPPP
kvegetable grain	PKOPWPPP
kvegetable sauce	PJNNZPPP
kvegetable vegetable	ONRPSPPP
kvermicelli vegetable	PMPPSPPP
kvodka drink	PLVPNPPP
kwaffle fruit	MYKPPPPP
kwaffle nut	PWMPLPPP
kwasabi vegetable	PIPPWPPP
kwater snack	PLPPTPPP
kwater sweet	PWOPJPPP
kweetabix milk	PROPOPPP
kweetabix yogurt	PJVPPPPP
kweetbix milk	PTMPOPPP
kwhey milk	PWGPRPPP
kwholemeal bread	PMPPSPPP
kwine cheese	PVMPNPPP
kwing cheese	PTLPPPPP
kwing dish	PVPPJPPP
kwing sauce	PNNPTPPP
kwing vegetable	PYIPOPPP
kwingstop spice	PNUPLPPP
kwonton soup	MOUPPPPP
kwrap bread	PHVPRPPP
kwrap cured	LPMURPPP
kwrap dish	POTPMPPP
kwrap drink	PTOPNPPP
kwrap egg	POSPOPPP
kwrap fruit	SXHPNPPP
kwrap meat	RKSOQPPP
kwrap sauce	OIZPOPPP
kwrap snack	NTQPNPPP
kwrap vegetable	PHZPNPPP
kyakitori meat	PPUPKPPP
kyogurt cereal	KZLRMPPP
kyogurt fruit	QTOPMPPP
kyogurt milk	PJWPPPPP
kyogurt nut	N[JPNPPP
kyogurt sugar	OVLPOPPP
kyogurt sweet	NWJPROPP
kyopro fruit	PXJPNPPP
kytf dish	PPUPKPPP
kyuanyang cafe	PKUPPPPP
kyuenyeung cafe	NOUPNPPP
kzenzai sweet	OKWPOPPP
kzero drink	PNMPUPPP
kzhajiangmian sauce	PPKPUPPP
kzi dish	PITPSPPP
kzosui egg	PLUPPPPP
k\u5364\u8089\u996d vegetable	PULPOPPP
k\u53c9\u70e7\u996d grain	PPNPRPPP
k\u5510\u626c\u3052\u5b9a\u98df grain	PPNPRPPP
k\u6392\u9aa8\u4fbf\u5f53 grain	PKVPOPPP
k\u706b\u817f\u901a\u7c89 egg	PTOPMPPP
k\u756a\u8304\u7092\u86cb meat	PUOPMPPP
k\u81ea\u52a9\u9910 grain	PMUPNPPP
k\u9178\u8fa3\u7c89 nut	NPNTPPPP
k\u9ec4\u7116\u9e21\u7c73\u996d grain	PMUPOPPP
l^ 196doublelemon	OKPTSPPP
l^ 5star	UKPPPPPP
l^ apple	OTOOOPPP
l^ applecidervinegar	ULPPPPPP
l^ bagel	LVPOPPPP
l^ banana	LUOPPPPP
l^ bean	WJPPPPPP
l^ bhutta	LTPPPPPP
l^ biscuit	NRPPPPPP
l^ blackeyedpea	VLPPNPPP
l^ bowl	OPPPPSOO
l^ breadandbutter	WLPPPPPP
l^ breakfastsandwich	OUPPNPPP
l^ brussel	SMOPPPPP
l^ candy	UKPPPPPP
l^ cappuccino	KUPPPPPP
l^ caramel	ULOPPPPP
l^ celery	MTPPPPPP
l^ cheshirecheese	QOPPPPPP
l^ cholebhature	RNPPPPPP
l^ christmadinner	LTPPPPPP
l^ cinnamonroll	TLPPPPPP
l^ cocoa	TLPPPPPP
l^ cortado	KUPPPPPP
l^ crabby	UKPPPPPP
l^ crackling	YGPPPPPP
l^ crepe	LTPPPPPP
l^ crisp	UNPPOOPP
l^ custard	WIPPPPPP
l^ cutting	SMPPPPPP
l^ dabba	XHPPPPPP
l^ dahi	WIPPPPPP
l^ deepdish	UKPPPPPP
l^ dietcoke	VKPOPPPP
l^ dip	TLPPPPPP
l^ egg	UPMPPPPP
l^ eggtart	LTPPPPPP
l^ eggwhite	WKOPPPPP
l^ fish	ULPPPPPP
l^ frozendinner	TLPPPPPP
l^ fry	NRPPPPPP
l^ ginger	MSPPPPPP
l^ girldinner	UKPPPPPP
l^ glazeddoughnut	WIPPPPPP
l^ halfbaked	YGPPPPPP
l^ herb	TLPPPPPP
l^ hotelbreakfast	WIPPPPPP
l^ jelly	JWPPPPPP
l^ jerseymikeregular	UKPPPPPP
l^ kebab	UKPPPPPP
l^ kimchi	UKPPPPPP
l^ kopi	SMPPPPPP
l^ lemon	WIPPPPPP
l^ mealprepbox	WKPPOPPP
l^ milk	ULOPPPPP
l^ minestrone	LVOPPPPP
l^ mint	UKPPPPPP
l^ munchy	TLPPPPPP
l^ mutton	TLPPPPPP
l^ natto	MSPPPPPP
l^ ninetyninecone	TLPPPPPP
l^ noodle	NSPPPPPP
l^ oat	OVNPOOPP
l^ oatmeal	MVOPPPPP
l^ oldfashioned	WIPPPPPP
l^ omelette	LVOPPPPP
l^ onion	WKPOPPPP
l^ pancake	LTPPPPPP
l^ peasoup	WJPPPPPP
l^ pepper	UKRPNPPP
l^ pho	MTOPPPPP
l^ plum	VJPPPPPP
l^ pokebowl	LTPPPPPP
l^ popcorn	KVPPPPPP
l^ port	TLPPPPPP
l^ proteinbar	MVPPOPPP
l^ rasher	VJPPPPPP
l^ rice	YKOOPOPP
l^ risotto	KUPPPPPP
l^ roll	VJPPPPPP
l^ rye	ULPPPPPP
l^ saffron	TLPPPPPP
l^ salad	KVPPOPPP
l^ saladbar	UKPPPPPP
l^ salmon	NUNPPPPP
l^ salt	ULOPPPPP
l^ seed	UKPPPPPP
l^ shady	UKPPPPPP
l^ sherry	UMOPPPPP
l^ shortstack	TLPPPPPP
l^ skyr	LUPPPPPP
l^ smallfry	VJPPPPPP
l^ smoothy	LUPPPPPP
l^ soy	LUPPPPPP
l^ sugar	TMPPPPPP
l^ sundaylunch	SMPPPPPP
l^ sweet	VMOPOOPP
l^ syrup	VKPPPPPP
l^ taromilktea	UMPPNPPP
l^ tea	WIPPPPPP
l^ toasty	TMPPOPPP
l^ tomato	WIPPPPPP
l^ tuna	OUMPPPPP
l^ tunainspringwater	PIVPQPPP
l^ wholefoodhotbar	XJPPNPPP
l^ wholemeal	LVPPOOPP
l^ wholemilk	OSOPPPPP
l^ wine	SMPPPPPP
l^ yogurtcoveredraisin	PIUPSPPP
l^ zichar	SMPPPPPP
l^ \u5c0f\u9f99\u867e	UKPPPPPP
ladobo rice	PLPPTPPP
lalmond scrambledegg	TNOPOPPP
lalphonso mango	PMOPUPPP
lamti amtibhaat	PTPPLPPP
lavocado chiliflake	PUNPMPPP
lavocado egg	PTNPNPPP
lavocado ricebowl	PLPPTPPP
lavocado sourdough	PUPPKPPP
layam nasiimpit	PMSPPPPP
lbacon avocado	PKPPVPPP
lbagel butter	PWLPNPPP
lbagel creamcheese	SWMPKPPP
lbagel mustard	PMUPOPPP
lbaguette chickenmayonnaise	POVPLPPP
lbakar rotibakarkaya	PPTPLPPP
lbanana oat	PPLPTPPP
lbao beef	PVMPMPPP
lbao green	PPKPVPPP
lbao soymilk	PUKPPPPP
lbar banana	PVJPPPPP
lbar orange	PTJPSPPP
lbean snappot	VLPPNPPP
lbeef mustard	PLPPUPPP
lbeef pepper	PMNPUPPP
lbeignet powderedsugar	UKRPNPPP
lbenedict poachedegg	PLTPPPPP
lbento hottomotto	UNNPOPPP
lbento porkchoprice	PPTPLPPP
lbento rice	PKWPOPPP
lbhaat mattha	PULPOPPP
lbhaji butter	NUOPOPPP
lbhaji puri	PLTPPPPP
lbhurji egg	PLUPPPPP
lbhurji pav	PUKPPPPP
lbibimbap egg	NPKVPPPP
lbibimbap friedegg	PLTPPPPP
lbibimbap gochujang	PMUPNPPP
lbibimbap kimchi	PXIPPPPP
lbing corn	PNTPOPPP
lbing crepe	ONUOOPPP
lbing sugar	PPLPTPPP
lbiryani chicken	PLTPPPPP
lbiryani nasibiryanichicken	PPUPKPPP
lbiryani nasibiryanimutton	PPSPMPPP
lbiryani raita	OXIQOPPP
lbiscuit chocolate	PPLPTPPP
lbite bacon	PMUPNPPP
lblt bacon	OLVPOPPP
lblt rasherofbacon	OLSPQPPP
lblt toast	PMSPPPPP
lboba milk	PLPPTPPP
lbokkeum rice	PWLPMPPP
lbournvita milk	PIWPPPPP
lbowl avocado	PJZPMPPP
lbowl banana	POTPMPPP
lbowl beef	POJPWPPP
lbowl brownrice	PMSPQPPP
lbowl cheese	POSPNPPP
lbowl chickenrice	POWPJPPP
lbowl egg	PLUPOPPP
lbowl granola	OKWPNPPP
lbowl guacamole	PTNPNPPP
lbowl porknoodle	PPSPMPPP
lbowl quinoa	NKXPOPPP
lbowl rice	OKOTSPPP
lbowl salsa	PKRPSPPP
lbowl tahini	OKXPNPPP
lbowl tempeh	PMTPOPPP
lbread raisin	PLOPUPPP
lbreakfast croissant	POTPMPPP
lbroccoli whiterice	PSMPPPPP
lbungeoppang custard	PNUPMPPP
lburger burgerwithcheese	PNVPLPPP
lburger burgerwiththelot	POKPWPPP
lburger cheese	OOSSMPPP
lburger corn	PULPOPPP
lburger cornonthecob	PUKPPPPP
lburger lettuce	PLUPOPPP
lburger lettucewrap	PLUPPPPP
lburger patty	UKNPRPPP
lburger sweetpotatofry	PUKPPPPP
lburger tomato	SKRPPPPP
lburrata tomato	PVNPLPPP
lburrito carnita	PNVPMPPP
lburrito chickenrice	POUPLPPP
lburrito rice	PKYPLPPP
lburrito ricebowl	POKPVPPP
lburrito salsa	PSNPOPPP
lbutter almond	PKPPUPPP
lbutter banana	PNNPUPPP
lbutter egg	PUNPMPPP
lbutter honey	PLPPTPPP
lbutter pav	PKTPQPPP
lbutter toast	LQOPTPPP
lcake avocado	PTMPOPPP
lcake custard	OOVPKPPP
lcake peanutbutter	TRMNOPPP
lcake taro	OKVPPPPP
lcart chickengyro	PPVPJPPP
lcashew stirfry	PMPPTPPP
lcelery peanutbutter	PUMPOPPP
lcereal milk	PVLQNPPP
lcha yam	PNSPPPPP
lchai honey	OWJPPPPP
lchai soy	PLVPOPPP
lchawal rajma	PMSPPPPP
lchawal rice	PIWPPPPP
lcheese bacon	OSMPRPPP
lcheese caper	PVNPLPPP
lcheese choppedcheeseonasub	PPUPLPPP
lcheese croissant	KMXPQPPP
lcheese ham	PTLPQPPP
lcheese sausage	PVLPNPPP
lcheese sourdough	OMVPNPPP
lcheeseburger fry	OVKQPPPP
lchicken avocado	PJPPWPPP
lchicken bacon	PLOPUPPP
lchicken butterchickenrice	PUPPKPPP
lchicken chickenrice	PUOPLPPP
lchicken drumstick	PMNPVPPP
lchicken eggfriedrice	PVPPJPPP
lchicken jerkchickenriceandpea	PUPPKPPP
lchicken orzo	PJPPWPPP
lchicken roti	PXOPIPPP
lchicken spicyrice	PXLPLPPP
lchicken sweetpotato	PUNPMPPP
lchicken wine	POLPTPPP
lchicken wing	UNOPOPPP
lchilaquile egg	PVJPPPPP
lchilaquile tortillachip	PLTPPPPP
lchili rice	PWJPOPPP
lchili tomato	PJPPVPPP
lchip bean	PSOPNPPP
lchip chipandgravy	PUPPKPPP
lchocolate coconutmilk	VOMPNPPP
lchocolate marshmallow	OPNTOPPP
lchocolate strawberry	PVMPMPPP
lchop applesauce	PTMPOPPP
lchow bread	MPSPPPPP
lchowder oyster	PVJPPPPP
lchurro chocolate	PTNPOPPP
lciabatta pesto	PPSPMPPP
lclam basil	POLPUPPP
lcob egg	PUOPLPPP
lcoffee bagel	PUPPLPPP
lcoffee coffeemilk	PUPPKPPP
lcoffee cream	PYMPKPPP
lcoffee morningset	TOPPMPPP
lcoffee oatmilk	PWKPNPPP
lcoleslaw mayonnaise	PLTPPPPP
lcongee youtiao	PULPPPPP
lcorn cob	ULOPPPPP
lcorn mayonnaise	PTOPMPPP
lcorona lime	PUMPNPPP
lcracker bry	NVNPOPPP
lcracker cheese	RROPMPPP
lcream cheese	PLOPUPPP
lcream creamtea	PUPPKPPP
lcream onion	PJPPVPPP
lcrepe nutella	PKVPPPPP
lcrisp chocolate	PUNPLPPP
lcrispbread creamcheese	PSMPPPPP
lcrumble custard	NXKRNPPP
lcurry beef	PPLPTPPP
lcurry boiledegg	PKTPQPPP
lcurry brownrice	PSNPPPPP
lcurry chickencurryandrice	PSPPMPPP
lcurry curryrice	PXPPIPPP
lcurry egg	PLTPPPPP
lcurry pickle	ORJUPPPP
lcurry potato	RLSPPPPP
lcurry spinach	PSKPSPPP
lcurry vegetable	PPVPJPPP
ldabeli potato	PPLPTPPP
ldal brownrice	PTLPPPPP
ldal chicken	PUMPNPPP
ldal dalandrice	PTPPLPPP
ldal dalbhaat	PVPPJPPP
ldal rice	OUMQOPPP
ldaliya vegetable	PMTPOPPP
ldate peanutbutter	PVJPPPPP
ldaz greentea	PLPPTPPP
ldecaf nondairymilk	PNNPTPPP
ldhansak brownrice	PVJPPPPP
ldigestive tea	KUPPPPPP
ldinner cranberrysauce	PNRPPPPP
ldinner stuffing	PLUPPPPP
ldon rice	PJVPPPPP
ldosa chutney	OUMPPPPP
ldosa sagu	PUOPLPPP
ldosirak bulgogi	ONVPLPPP
ldouhua douhuawithpeanut	PTPPLPPP
lduck wrap	UNPPMPPP
ldurian seed	UMPPOPPP
legg bacon	PVHOSPPP
legg cauliflowerrice	PMPPSPPP
legg chip	PTPPLPPP
legg egg	PKUPPPPP
legg feta	PTNPNPPP
legg milk	PKWPNPPP
legg porkcongee	PLOPUPPP
legg sourdough	OVNPMPPP
legg soymilk	PTMPOPPP
legg spinach	POMPUPPP
legg water	PLTPPPPP
lenchilada green	PLUPPPPP
lespresso sugar	OUMPNPPP
lfafda fafdajalebi	PTPPLPPP
lfan rice	OJZONPPP
lfashioned bitter	PPTPLPPP
lfashioned sugar	PMUPOPPP
lfish fishandchip	PMPPSPPP
lfish lemon	OPNPTPPP
lfish papadum	PKUPPPPP
lfish rice	QKOPUPPP
lflake soymilk	PSMPPPPP
lflatbread cottagecheese	PKUPPPPP
lfrittata potato	NMVPOPPP
lfru raspberry	PMNPUPPP
lga chickennoodle	PMVPMPPP
lgai glutinousricewithchicken	PLTPPPPP
lgammon egg	PVMPMPPP
lgammon pineapple	PUMPNPPP
lgarlic rice	PLOPUPPP
lgelato pistachio	PKUPPPPP
lgnocchi tomatosauce	PTRPJPPP
lgrapefruit sugar	MUOSLPPP
lgreen rice	PUPPKPPP
lgrit water	PPMPSPPP
lgukbap rice	ONWPLPPP
lguksu broth	PPLPTPPP
lgum watermelon	PMTPOPPP
lgumbo rice	PXIPPPPP
lgyro tzatziki	OMVPOPPP
lgyudon beef	PPTPMPPP
lham pineapple	PJOPWPPP
lhash brownsauce	PWJPOPPP
lhash sweetpotato	PNVPMPPP
lheytea tarofreshmilk	PPWPJPPP
lhighball whiskey	POTPMPPP
lhoneycomb yoajung	UOPPLPPP
lhorlick milk	OKVPPPPP
lhoroyoi peach	PKWPOPPP
lhsp garlic	POTPLPPP
lhuangfeihong malacrayfish	PPVPJPPP
lhummus carrot	PUPPLPPP
lhummus pepper	PTMPOPPP
lhummus pita	PVMPMPPP
lidli potato	NVMPPPPP
ljack saltandvinegar	POLPUPPP
ljagariko jagarikosalad	PPXPHPPP
ljam creamtea	PSPPMPPP
ljam toast	OMPPTPPP
ljatz frenchoniondip	PVNPLPPP
ljelly lemon	OLUPPPPP
ljelly skippy	OMVPOOOP
ljerry strawberry	PPKPUPPP
lji rice	PVKPPPPP
ljicama mango	PVPPJPPP
ljjigae ramen	OOUPNPPP
ljjigae rice	PVKPOPPP
ljuice apple	PKWPOPPP
ljuice carrot	PKUPPPPP
ljuice ginger	PLVPNPPP
ljuice grapefruit	POMPTPPP
ljuice orange	PLTPPPPP
ljuice watermelon	PPTPLPPP
lk nonfatmilk	PSNPPPPP
lkachang jelly	PPVPKPPP
lkalguksu chickennoodle	PPUPKPPP
lkalguksu geotjeori	PSMPPPPP
lkebab garlicsauce	PMTPOPPP
lkimbap egg	PKVPOPPP
lkimbap roll	TOPPNPPP
lkimchi tofu	PMMPVPPP
lkombucha ginger	PNTPNPPP
lkongguksu noodle	POTPLPPP
lkorma rice	PUKPPPPP
lkueh beehoonkuehdry	PPTPLPPP
lkueh chaipoh	PKUPPPPP
lkueh coconut	POUPLPPP
lkulcha chole	PVMPMPPP
llasagna garlicbread	QRNPPPPP
llasagna salad	PWNPKPPP
llassi mango	NNVPNPPP
llatte coconutmilk	PKVPOPPP
llatte espresso	PMSPPPPP
llatte soy	PKWPOPPP
llatte syrup	PRJPSPPP
llatte wholemilk	PMVPOPPP
llemon ginger	PLPPUPPP
llemon lime	PMOPTPPP
llentil onion	PRKPSPPP
llentil sourcream	PNWPLPPP
llobster breadstuffing	PLOPUPPP
llontong ricecake	PNUPMPPP
llox creamcheese	PUNPMPPP
lluwei broccoli	POUPLPPP
lmac fry	TPPMPPPP
lmackerel toast	PWOPJPPP
lmaggi egg	PTLPPPPP
lmagnum almond	OOUPMPPP
lmalantou tofu	POMPUPPP
lmango tajin	OUPPLPPP
lmash oniongravy	PKUPPPPP
lmatcha soy	PKUPPPPP
lmate kcalmatecheese	PPVPJPPP
lmayonnaise jacketpotato	PLPPTPPP
lmeal bananaleaf	WMMPNPPP
lmeal rice	NMVPPPPP
lmeatball marinara	PLPPUPPP
lmeatball meatball	PKUPPPPP
lmeatball spaghetti	PVLPNPPP
lmeatloaf beef	PPLPTPPP
lmee charsiu	POTPMPPP
lmee wontonmeedry	PPTPLPPP
lmelt tunameltonrye	PPTPMPPP
lmi baguette	PNUPMPPP
lmi carrot	PPNPRPPP
lmi pate	OPTQLPPP
lmian banmiansoup	PPTPLPPP
lmian egg	PLUPOPPP
lmilk banana	PXJPNPPP
lmilk cooky	UPOMOPPP
lmilk milk	PKUPPPPP
lmilk sugar	OTMROPPP
lmilkshake whippedcream	PKUPPPPP
lmilo milk	PVKPOPPP
lmince minceandpotato	PVPPJPPP
lmini idlivada	PPVPJPPP
lmix peanut	PPTPMPPP
lmix raisin	PJXPOPPP
lmomo mayonnaise	OVMPNPPP
lmomo paneer	PLTPPPPP
lmuesli almondmilk	PRNPOPPP
lmuesli yogurt	OUNPOPPP
lmuffin butter	OUOPMPPP
lmuffin fruit	OMOPUPPP
lnacho beef	SPKPRPPP
lnaengmyeon egg	PKUPPPPP
lnaengmyeon galbi	OULPPPPP
lneck congeeheiya	VOMPNPPP
lneep potato	PTPPLPPP
lnoodle egg	PVLPNPPP
lnoodle milk	PKUPPPPP
lnoodle noodle	NOWPLPPP
lnoodle salad	PLNPWPPP
lo oysteregg	PNUPMPPP
loat banana	OOUPNPPP
loat chia	PMSPPPPP
loat egg	PLUPPPPP
loat honey	PLPPUPPP
loat milk	OMWPNPPP
loat oat	PKXPMPPP
loat oatmilk	PVPPKPPP
loat raspberry	OTNPOPPP
loat water	OPUPLPPP
loatcake cheddar	OSOPOPPP
loatmeal banana	O[HPOPPP
loatmeal bananapancake	TMPPOPPP
loatmeal blueberry	PSMPPPPP
loatmeal brownsugar	PQJPVPPP
loatmeal honey	LVNQPPPP
loatmeal soymilk	PLTPPPPP
loatmeal walnut	PULPNPPP
loatmeal water	RKUPOPPP
loatmeal wholemilk	PIXPPPPP
lochazuke greentea	PLUPOPPP
loden tomyam	PLVPNPPP
lokonomiyaki cabbage	NLVPPPPP
lomelette avocado	OUNPOPPP
lomelette cheese	PTJPSPPP
lomelette egg	RHVPQPPP
lomelette feta	PVKPOPPP
lomelette firmtofu	PKUPPPPP
lomelette ham	PWKPOPPP
lomelette mushroom	PVLPOPPP
lomelette pepper	PLUPPPPP
lomelette spinach	PVNPLPPP
lomelette toast	PWNPLPPP
lomurice rice	PPLPTPPP
lonigiri boiledegg	PSMPPPPP
lonion creamcheese	PLPPUPPP
lonion frenchdressing	PNOPSPPP
lorange sugar	PMOPTPPP
lpaella saffronrice	PKTPQPPP
lpalmer icedtea	PKVPPPPP
lpancake banana	PMSPPPPP
lpancake blueberry	PXIPOPPP
lpancake lemon	OVLPPPPP
lpancake maplesyrup	OUMPOPPP
lpancake nutella	PVJPPPPP
lpancake whey	PMTPPPPP
lpanettone mascarpone	PUKPPPPP
lpani sugar	PLWPMPPP
lparfait berry	PLTPPPPP
lparfait granola	PMTPOPPP
lparfait yogurt	OLWPNPPP
lparmi chip	PXOPIPPP
lpasta chicken	OULPPPPP
lpasta rao	PUMPNPPP
lpasta salad	PKOPVPPP
lpasta tuna	PVKPOPPP
lpav batatavada	PMSPPPPP
lpav cream	OLVPOPPP
lpav pav	PIXPPPPP
lpeach cream	PTPPLPPP
lpeach juice	OOUPLPPP
lpeach sparklingwater	PLOPUPPP
lpeanut hogroasted	UONPMPPP
lpecan icedcoffee	PLPPUPPP
lpelau chickenrice	OOVPLPPP
lpepper rice	OKVOQPPP
lpho brisketrice	POUPLPPP
lpho pho	TOMPPPPP
lpie banana	PKVPOPPP
lpie carrot	PUMPOPPP
lpie pastry	PNMPTPPP
lpie pea	PTMPPPPP
lpita salad	PQTPKPPP
lpizza chicken	POUPLPPP
lpizza chickenwing	PSMPPPPP
lpizza garlicdip	PULPOPPP
lpizza margherita	PJTPRPPP
lpizza mushroom	OLVPOPPP
lpizza pita	PKVPOPPP
lpizza sausageandpepper	PNUPMPPP
lploughman pickledonion	PJVPPPPP
lpng 2vegetable1meat	POUPLPPP
lpoke brownrice	PKUPPPPP
lpoke rice	MMVQOPPP
lpot lamb	MPTPPPPP
lpot porkkimchi	PPVPKPPP
lpot sesame	PULPPPPP
lpotato bean	PVLPNPPP
lpotato blackbean	PPLPTPPP
lpotato chip	PLPPUPPP
lpotato gravy	PJOPWPPP
lpotato jacketpotatowithtuna	PMOPTPPP
lpotato onion	PJPPWPPP
lpotato tuna	PTLPPPPP
lpotato tunamayonnaise	PWKPNPPP
lpoutine fry	PLVPNPPP
lpudding chiaseed	PLTPPPPP
lpudding mango	P[FPPPPP
lpudding soymilk	PKUPPPPP
lpuri aamra	PUNPMPPP
lqingtuan saltedegg	PNTPNPPP
lquesadilla flourtortilla	PNRPPPPP
lquesadilla salsa	PWKPOPPP
lquinoa chickpea	PULPPPPP
lrajma rice	OVNPNPPP
lramen ajitama	PLTPPPPP
lramen broth	PPLRSPPP
lramen chashu	OKVPPPPP
lramen egg	OTLPPPPP
lramen kaedama	PTLPPPPP
lramen katsu	UPOPMPPP
lramen noodle	NPUPMPPP
lramen nori	PMVPMPPP
lramyeon egg	PWJPPPPP
lranchero salsa	PKUPPPPP
lratatouille zucchini	PPTPLPPP
lreese halloweencandy	VOOPLPPP
lrib rice	PKOPVPPP
lrice bowl	LPPPQPTP
lrice brownrice	PIWPQPPP
lrice curd	PTLPPPPP
lrice drumstick	PMVPMPPP
lrice egg	QLTPOPPP
lrice eggmayonnaise	PPTPLPPP
lrice eggplant	PLTPPPPP
lrice friedfish	PUKPPPPP
lrice ginger	PVKPOPPP
lrice jerkchickenwithriceandpea	PIPPWPPP
lrice mango	PMVPMPPP
lrice milk	PKPPUPPP
lrice mushroom	POUPMPPP
lrice raisin	PLOPUPPP
lrice rice	PIUOSPPP
lrice riceomelette	PVPPJPPP
lrice ricepapad	PTPPLPPP
lrice salad	PKPPUPPP
lrice stirfry	PUOPLPPP
lrice tuna	PQOPPPPP
lrice whey	PULPOPPP
lrice whitesauce	PMSRNPPP
lricotta honey	OUMPOPPP
lrisotto mushroom	PJWPPPPP
lrojak youtiao	PJXPMPPP
lroll barbecuesauce	PLTPPPPP
lroll brownrice	PKTPPPPP
lroll butter	MSOTNPPP
lroll cabbage	PJOPWPPP
lroll cream	PPJPVPPP
lroll egg	PMTPPPPP
lroll eggrollkolkatastyle	VPPPKPPP
lroll paratha	NNUPPPPP
lroll peanut	OTMPPPPP
lroll peanutsauce	TSLONPPP
lroll teriyakichicken	PKUPPPPP
lrussian liqueur	PPMPSPPP
lsalad arugula	OMVPPPPP
lsalad avocado	PLSPQPPP
lsalad bluecheese	ONNUPPPP
lsalad bread	OTLROPPP
lsalad cheese	PPKPUPPP
lsalad cherrytomato	PKTPPPPP
lsalad chicken	RLSPPPPP
lsalad chickencaesar	PPLPUPPP
lsalad chickpea	PLUPOPPP
lsalad crabmeat	PPKPUPPP
lsalad cracker	PVKPPPPP
lsalad croissant	OLMPXPPP
lsalad crouton	OGWTOPPP
lsalad egg	PMSPQPPP
lsalad feta	PH]PLPPP
lsalad halloumi	OMVOOPPP
lsalad lettuce	PMTPPPPP
lsalad melon	PNSPPPPP
lsalad newpotato	PLTPQPPP
lsalad oliveoil	PGYPQPPP
lsalad pita	NWLRMPPP
lsalad quinoa	OMWPNPPP
lsalad rice	PSKSPPPP
lsalad romaine	OOUPMPPP
lsalad saladchicken	PVPPKPPP
lsalad salmon	PJWPPPPP
lsalad tuna	PMUPPPPP
lsalmon creamcheese	PKPPVPPP
lsalmon potato	PTOPMPPP
lsalmon quinoa	PSNPOPPP
lsalmon rice	PVNPMPPP
lsalmon salmonandvegetable	PVPPJPPP
lsambar sambarrice	PMPPSPPP
lsandwich biscuit	NONPUPPP
lsandwich brownbread	PMWPNPPP
lsandwich butter	PLTPPPPP
lsandwich cheddar	PLTPPPPP
lsandwich cheddarcheese	PNNPTPPP
lsandwich crisp	STNPLPPP
lsandwich edam	PJVPPPPP
lsandwich egg	PMTPPPPP
lsandwich ham	OKVPPPPP
lsandwich ketchup	PKUPPPPP
lsandwich mustard	SKSPPPPP
lsandwich steak	PPLPUPPP
lsandwich wholemeal	OPTPMPPP
lsangria baconeggandcheese	WNNPMPPP
lsardine toast	OPMPSPPP
lsauce seafood	PLOPUPPP
lsausage egg	PSMPPPPP
lscallop chickensalt	PJWPPPPP
lscallop pea	OVMPNPPP
lscone jam	QVMPLPPP
lset rice	PGZPOPPP
lset toast	NLVPPPPP
lshake chocolate	ONVPNPPP
lshake milk	PLTPPPPP
lshake nonfatmilk	PLTPPPPP
lshake peaprotein	PLTPPPPP
lshake soymilk	PNRPPPPP
lshake water	PMVPMPPP
lshake whey	PLUPOPPP
lshakshuka egg	PKUPPPPP
lshandy lager	NPVPLPPP
lshaobing shaobingwithegg	PUNPMPPP
lshrimp cocktail	PULPOPPP
lsilverside whitesauce	PVNPLPPP
lsizzle sausageinbread	PMVPMPPP
lslice baconeggandcheese	PPUPKPPP
lslice peanutbutter	PSMPPPPP
lslider beef	POUPLPPP
lsmoothy almondbutter	PKUPPPPP
lsmoothy banana	QIZPMPPP
lsmoothy berryyogurt	POUPLPPP
lsmoothy boiledegg	PUKPPPPP
lsmoothy honey	PJVPPPPP
lsmoothy oat	PLVPNPPP
lsmoothy oatmilk	PKTPQPPP
lsmoothy peanutbutter	PKTPRPPP
lsmoothy spinach	SLSPNPPP
lsmoothy strawberry	OLUPPPPP
lsmoothy toast	PVMPNPPP
lsmoothy whey	PLRPRPPP
lsmoothy yogurt	PLTPPPPP
lsmore grahamcracker	PMTPOPPP
lsorbet lemon	PLTPPPPP
lsotteok skewer	TPPPLPPP
lsoup beef	OORPPPPP
lsoup bowl	JOPPOQXP
lsoup bread	OUOOMPPP
lsoup broth	NOTSLPPP
lsoup brownrice	PWIPPPPP
lsoup caldodepollo	OKSPSPPP
lsoup carrot	OJXPPPPP
lsoup eggnoodle	PLTPPPPP
lsoup meatball	PPKPVPPP
lsoup meesua	PVKPOPPP
lsoup noodle	MMSRPPPP
lsoup rice	OYIPPPPP
lsoup roll	NWNPMPPP
lsoup sourdough	PTNPOPPP
lsoup toast	RQNPOPPP
lsoup tomato	NLVPPPPP
lspider icecream	PLUPPPPP
lsplit icecream	PLUPPPPP
lspritzer whitewine	PMUPNPPP
lspritzer whitewineandsoda	PPTPLPPP
lsquare princestreetpizza	UPOPMPPP
lstew dumpling	LSOTOPPP
lstew mash	NWLPOPPP
lstirfry beef	PLUPOPPP
lstirfry broccoli	PKUPPPPP
lstirfry cashew	PMTPPPPP
lstirfry egg	PLTPPPPP
lstirfry oil	PMTPPPPP
lstirfry oystersauce	PMSPPPPP
lstirfry rice	OWJQOPPP
lstirfry shrimpnoodle	POUPLPPP
lstirfry vegetable	PNKPWPPP
lstroganoff noodle	MMTSOPPP
lsuan youtiao	PSNPPPPP
lsundae softserve	POTPMPPP
lsundubu rice	OUMPPPPP
lsupper haddockandchip	PLVPNPPP
lsupper saltandvinegar	PLVPNPPP
ltaco beef	PPJPVPPP
ltaco cheese	PLVPNPPP
ltaco corntortilla	PKUPPPPP
ltaco egg	PLTPPPPP
ltaco fish	OLVPOPPP
ltagine couscous	OTMPOPPP
ltaiyaki custard	NOVPMPPP
ltam papaya	PPLPTPPP
ltanghulu hawthorn	PLTPPPPP
ltea egg	SMLPTPPP
ltea grassjelly	PRSPKPPP
ltea milk	NWLRMPPP
ltea pearl	OMTSMPPP
ltea scone	PMUPOPPP
ltea sugar	OPLPUPPP
lteishoku misosoup	PKUPPPPP
lthai ricenoodle	PKUPPPPP
lthali chaa	PSMPPPPP
lthali chapati	PKUPPPPP
lthali dalbhaat	PMUPOPPP
lthali papad	PIWPPPPP
lthali roti	PIWPPPPP
lthali rotli	PJWPPPPP
ltiramisu ladyfinger	PLTPPPPP
ltiramisu mascarpone	ONTPPPPP
ltkg rawegg	PKUPPPPP
ltkg soysauce	PKUPPPPP
ltoast berry	OTMPPPPP
ltoast bread	SLQPPPPP
ltoast butter	QTNPNPPP
ltoast challah	PLTPPPPP
ltoast poachedegg	PTLPPPPP
ltoast powderedsugar	OVJPPPPP
ltoast rasherofbacon	NUMPPPPP
ltoast ricotta	PSKPRPPP
ltoast sourdough	PKUPPPPP
ltoasty cheddar	PMTPPPPP
ltoasty ham	PJVPOPPP
ltoddy honeylemon	PPTPLPPP
ltomato egg	PMPPTPPP
ltomato mozzarella	PUJPQPPP
ltonic lime	PJVPPPPP
ltorta milanesa	MMVPPPPP
ltortellini tomatosauce	POKPWPPP
ltortilla egg	PTMPOPPP
ltrifle jelly	POTPMPPP
ltteokbokki fishcake	PLTPPPPP
ltteokguk beef	PPSPMPPP
ltuan youtiao	OMWPMPPP
ltuna mayonnaise	OXLPMPPP
lturkey provolone	PKQPSPPP
ludon udon	PKUPPPPP
lup toast	PLUPOPPP
lupma pea	PJVPPPPP
lvada sweet	OXJPOPPP
lvegetable carrot	PONPSPPP
lvegetable gravy	PKOPVPPP
lvegetable soysauce	PMPPSPPP
lvermicelli salad	PMPPSPPP
lwaffle berry	LTPPPPPP
lwaffle peanutbutter	PWMPLPPP
lwaffle strawberry	PVKPPPPP
lwaffle syrup	OWLPOPPP
lwasabi pea	PIPPWPPP
lwater cracker	PLPPTPPP
lwater cucumber	PNTPNPPP
lwater lime	PTPPMPPP
lwedge wedgewithsourcream	PLPPTPPP
lwedge wedgewithsourcreamandsweetchili	PUPPLPPP
lweetabix milk	PRPPOPPP
lweetabix skyr	PJVPPPPP
lwhey milk	PPLPTPPP
lwhite egg	PYHPPPPP
lwing bluecheese	PTLPPPPP
lwing wingandchip	PVPPJPPP
lwingstop lemonpepper	PNUPLPPP
lwrap avocado	PKVPPPPP
lwrap bacon	LOPVOPPP
lwrap duckpancake	PNVPLPPP
lwrap hoisin	PMUPOPPP
lwrap hummus	PJWPOPPP
lwrap lettuce	ONVPNPPP
lwrap sausage	PPMPSPPP
lyogurt banana	STKPNPPP
lyogurt chocolate	POMPTPPP
lyogurt granola	MVLSOPPP
lyogurt honey	OUOPNPPP
lyogurt kiwi	PVLPNPPP
lyogurt mango	PJSPSPPP
lytf ytfdry	PPUPKPPP
lzenzai mochi	PKUPPPPP
lzhajiangmian sauce	PPKPUPPP
lzosui egg	PLUPPPPP
l\u5364\u8089\u996d \u70eb\u9752\u83dc	PULPOPPP
l\u53c9\u70e7\u996d rice	PPNPRPPP
l\u5510\u626c\u3052\u5b9a\u98df rice	PPNPRPPP
l\u6392\u9aa8\u4fbf\u5f53 rice	PKVPOPPP
l\u9178\u8fa3\u7c89 peanut	NPNTPPPP
l\u9ec4\u7116\u9e21\u7c73\u996d rice	PMUPOPPP
malcohol baconeggandcheese	WNNPMPPP
malcohol bitter	PPTPLPPP
malcohol champagne	ONVPLPPP
malcohol cheese	PXKPNPPP
malcohol chocolate	SNSPKPPP
malcohol coffee	PLTPOPPP
malcohol crisp	LVPPOPPP
malcohol grapefruit	OLZPKPPP
malcohol honeylemon	PPTPLPPP
malcohol lager	NOWPLPPP
malcohol lemonade	OKTOSPPP
malcohol liqueur	PPMPSPPP
malcohol olive	OVMPOPPP
malcohol orange	PLVPNPPP
malcohol peach	OKWPOPPP
malcohol porkscratching	PULPNPPP
malcohol romaine	TPPPMPPP
malcohol sugar	PMXPKPPP
malcohol tequila	ROSOMPPP
malcohol toast	VMOOOPPP
malcohol vodka	PJ[PKPPP
malcohol water	PNNPUPPP
malcohol whiskey	PKXPMPPP
malcohol whitewineandsoda	PPTPLPPP
mbean egg	PUMPNPPP
mbean firmtofu	PKUPPPPP
mbean onion	PTIPSPPP
mbean pepper	PLUPPPPP
mbean rice	PWLPMPPP
mbean snappot	VLPPNPPP
mbean sourcream	PNWPLPPP
mbean sweetpotatooatmeal	PTPPMPPP
mbean tahini	PWJPPPPP
mbean toast	PWNPLPPP
mbean tofu	PKRPSPPP
mbean vegetable	PLPPTPPP
mbread aamra	PUNPMPPP
mbread apricot	PTLPPPPP
mbread avocado	PYJPMPPP
mbread batter	WPMPMPPP
mbread butter	NZMPJPPP
mbread cabbage	PIQPVPPP
mbread chickenmayonnaise	POVPLPPP
mbread chole	PVMPMPPP
mbread chutney	OUMPOPPP
mbread creamcheese	RWLOKPPP
mbread curd	PVKPOPPP
mbread dahi	PWKPOPPP
mbread dal	MXLPPPPP
mbread egg	PXMPLPPP
mbread oliveoil	OWLPOPPP
mbread orange	XNLPOPPP
mbread peanutbutter	PYLPLPPP
mbread pesto	PMVPMPPP
mbread pickle	PMVPNPPP
mbread raisin	PLLPWPPP
mbread rasherofbacon	NUMPPPPP
mbread ricotta	PULPOPPP
mbread rotibakarkaya	PPTPLPPP
mbread sabzi	OVMPOPPP
mbread salad	QRSPJPPP
mbread soymilk	PVMPMPPP
mbread tofu	PTKPRPPP
mbread tomato	NUUPHPPP
mbread wholemeal	OJYPOPPP
mcafe 2%milk	PMWPLPPP
mcafe almondmilk	PMWPMPPP
mcafe apple	QTMPOPPP
mcafe bagel	PUPPLPPP
mcafe banana	OYOPJPPP
mcafe bean	SNJOUPPP
mcafe boba	QNLSQPPP
mcafe chocolate	PNRPPPPP
mcafe coconutmilk	PKVPOPPP
mcafe coffee	QLSPPPPP
mcafe condensedmilk	OLVPPPPP
mcafe cream	NVKTNPPP
mcafe croissant	SUMPLPPP
mcafe egg	SPKPSPPP
mcafe espresso	PKVPOPPP
mcafe fairlife	PLVPOPPP
mcafe ginger	UMPPNPPP
mcafe grassjelly	PSRPKPPP
mcafe hazelnut	PMXPJPPP
mcafe ice	OMQPSPPP
mcafe icedtea	PKVPPPPP
mcafe latte	OMNPVPPP
mcafe marshmallow	MVKSOPPP
mcafe milktea	PMTPOPPP
mcafe morningset	TOPPMPPP
mcafe nondairymilk	PNNPTPPP
mcafe oat	PJSPTPPP
mcafe oatmilk	PUNPNPPP
mcafe semiskimmedmilk	PMSPPPPP
mcafe soy	PH[PNPPP
mcafe sugar	NQKPUPPP
mcafe wholemilk	OMWPNPPP
mcafe \u73cd\u73e0	PTMPOPPP
mcereal almond	PKPPUPPP
mcereal almondmilk	PVMPNPPP
mcereal bananapancake	TMPPOPPP
mcereal biscuit	VNMPNPPP
mcereal brownsugar	PQJPVPPP
mcereal cinnamon	PULPNPPP
mcereal egg	PLUPPPPP
mcereal greekyogurt	PWLPNPPP
mcereal honey	MTLQRPPP
mcereal kimchi	PULPOPPP
mcereal maple	PJYPNPPP
mcereal milk	OXQOJPPP
mcereal nonfatmilk	PULPPPPP
mcereal oat	PHYPPPPP
mcereal oatmilk	PVKPOPPP
mcereal raspberry	MWNPOPPP
mcereal semiskimmed	PUOPMPPP
mcereal skyr	PKUPPPPP
mcereal soy	PUKPPPPP
mcereal vegetable	PMTPOPPP
mcereal walnut	PULPNPPP
mcereal water	QMUPNPPP
mcereal wholemilk	OSPPOPPP
mcereal yogurt	QSOPMPPP
mcheese basil	PSNPPPPP
mcheese cracker	PYNPJPPP
mcheese cucumber	PWLPMPPP
mcheese honey	OUMPOPPP
mcheese peach	PUMPNPPP
mcheese roastedvegetable	PKPPUPPP
mcheese rye	NMNPVPPP
mcheese salad	PLPPTPPP
mcheese tomato	OTKPRPPP
mcured apple	PUPPKPPP
mcured avocado	PJPPVPPP
mcured egg	PZHPNPPP
mcured lettuce	PMOPTPPP
mcured mustard	PSNPOPPP
mcured rasher	TNOPOPPP
mcured spinach	PTPPLPPP
mdish 1meat2vegetable	PMXPKPPP
mdish 2vegetable1meat	PMWPLPPP
mdish achar	PTOPNPPP
mdish amtibhaat	PTPPLPPP
mdish anchovy	NNQTPPPP
mdish apple	SQMPNPPP
mdish arugula	PVLPOPPP
mdish ayam	PNLPVPPP
mdish bacon	PPPSNPPP
mdish baguette	PNLPVPPP
mdish bananaleaf	WMMPNPPP
mdish basil	PPMPUPPP
mdish bean	OHUPSPPP
mdish beef	OMOPUPPP
mdish beehoonkuehdry	PPTPLPPP
mdish berry	VNLPPPPP
mdish bhaji	PKRPSPPP
mdish bluecheese	ONNUPPPP
mdish bowl	SONOONSP
mdish broth	PNNPSPPP
mdish brownrice	PNTPPPPP
mdish burrito	PLMPWPPP
mdish butter	NUQPLPPP
mdish butterbean	PLTPPPPP
mdish butterchickenrice	PUPPKPPP
mdish cabbage	OJVPRPPP
mdish carnita	PMXPMPPP
mdish cashew	PNVPMPPP
mdish casserole	MLSPTPPP
mdish cauliflower	PMWPMPPP
mdish chaa	PTMPPPPP
mdish chaipoh	PJUPQPPP
mdish charsiu	OOUPNPPP
mdish chawal	NUOPNPPP
mdish chawanmushi	PUKPPPPP
mdish chicken	PJSPTPPP
mdish chickencaesar	PPKPUPPP
mdish chickencurryandrice	PSPPMPPP
mdish chickengyro	PPVPJPPP
mdish chickenoverrice	PLLPXPPP
mdish chickenrice	PSUPHPPP
mdish chickenwing	PVMPNPPP
mdish chickpea	PIXPOPPP
mdish chinesesausage	PKUPPPPP
mdish chipandgravy	PUPPKPPP
mdish chole	PKUPPPPP
mdish cilantro	MKVTNPPP
mdish clementine	WJOPPPPP
mdish coconutchutney	PUNPNPPP
mdish coleslaw	PTLPPPPP
mdish corn	OUOPNPPP
mdish corntortilla	PKUPPPPP
mdish cottagecheese	PLTPPPPP
mdish crabmeat	PPKPUPPP
mdish cracker	PMUQNPPP
mdish creamcheese	PKUPPPPP
mdish cucumber	MOUPOPPP
mdish dahi	NTNPOPPP
mdish daikon	PKWPNPPP
mdish dal	SJUPOPPP
mdish dalandrice	PTPPLPPP
mdish dalbhaat	PSSPIPPP
mdish duckpancake	PNUPLPPP
mdish dumpling	MRKSTPPP
mdish egg	MJYQOPPP
mdish eggfriedrice	PWOPKPPP
mdish eggmayonnaise	PPTPLPPP
mdish eggplant	OKTPRPPP
mdish eggrice	PNXPJPPP
mdish fafdajalebi	PTPPLPPP
mdish falafel	PMUPOPPP
mdish feta	OJWPQPPP
mdish fishandchip	PMPPSPPP
mdish flourtortilla	PLSPQPPP
mdish friedfish	PTJRPPPP
mdish friedrice	ONTPPPPP
mdish fry	POTPMPPP
mdish gammoneggandchip	PWPPIPPP
mdish garlicbread	QUMPMPPP
mdish garlicdip	PVLPNPPP
mdish ginger	PULPPPPP
mdish glassnoodle	OJYPOPPP
mdish glutinousricewithchicken	PLTPPPPP
mdish gochujang	PMVPNPPP
mdish gravy	RLNQSPPP
mdish guacamole	RRQPKPPP
mdish haddockandchip	PLVPNPPP
mdish ham	ONTPOPPP
mdish harissa	OMVPNPPP
mdish herb	ONVPMPPP
mdish hoisin	PJVPPPPP
mdish hottomotto	UNNPOPPP
mdish idli	PLUPOPPP
mdish italiandressing	POUPLPPP
mdish jacketpotato	PLPPTPPP
mdish jacketpotatowithtuna	PMOPTPPP
mdish jeerarice	PWKPOPPP
mdish jerkchickenwithriceandpea	PMPPUPPP
mdish kale	RKTPOPPP
mdish kewpy	POUPLPPP
mdish lamb	QOUPLPPP
mdish leek	PLSPQPPP
mdish lentil	OIYPOPPP
mdish longbean	PLVPPPPP
mdish luncheonmeat	PWJPPPPP
mdish margherita	PITPSPPP
mdish marinara	PNNPTPPP
mdish mattha	PULPOPPP
mdish meatball	PLTPPPPP
mdish mexicanrice	PSMPPPPP
mdish minceandpotato	PVPPJPPP
mdish misosoup	PSPPMPPP
mdish moongdal	PLSPRPPP
mdish mushroom	NFZRPPPP
mdish mushroomtoast	PSSPJPPP
mdish naan	PTMPOPPP
mdish nasibiryanichicken	PPUPKPPP
mdish nasibiryanimutton	PPSPMPPP
mdish noodlesoup	PLPPTPPP
mdish omelette	PMPPSPPP
mdish onion	NPWQJPPP
mdish oniongravy	PMVPNPPP
mdish onsentamago	PTLPPPPP
mdish oystersauce	PMSPPPPP
mdish parmesan	MZNOLPPP
mdish parsley	NNUPPPPP
mdish pav	OLVPPPPP
mdish peanut	QPSONPPP
mdish pepper	OOXPKPPP
mdish pickledginger	POQPPPPP
mdish pork	NL\\PKPPP
mdish porkchoprice	PSSPJPPP
mdish porkkimchi	PPVPKPPP
mdish porkmince	PLUPOPPP
mdish potato	ME_QOPPP
mdish potatobhaji	PLRPRPPP
mdish princestreetpizza	UPOPMPPP
mdish prosciutto	PLVPNPPP
mdish pulledpork	PMRPQPPP
mdish raita	OUMQOPPP
mdish rajma	PMSPPPPP
mdish ramen	RLNPTPPP
mdish rasam	PLUPOPPP
mdish rendang	PMWPLPPP
mdish rice	ONSQOPOP
mdish ricebowl	RLKPXPPP
mdish ricecake	PIYPOPPP
mdish riceomelette	PVPPJPPP
mdish ricotta	OLYPMPPP
mdish roastedduckcharsiurice	PWPPIPPP
mdish roll	VKNPQPPP
mdish saffronrice	PKTPQPPP
mdish sagu	PWNPLPPP
mdish salad	QXINOPPP
mdish salmon	OLWPNPPP
mdish salmonandvegetable	PVPPJPPP
mdish saltandvinegar	PLVPNPPP
mdish sambal	ONUPNPPP
mdish sambar	OYNPLPPP
mdish sambarrice	PMPPSPPP
mdish sauce	QONNUPPP
mdish sausage	MNXONPPP
mdish scrambledeggrice	PVPPJPPP
mdish sesame	PULPOPPP
mdish sesameoil	PKUPPPPP
mdish shrimp	OHYPQPPP
mdish shrimpcracker	PULPOPPP
mdish shrimpnoodle	POUPLPPP
mdish skewer	WPPPIPPP
mdish soba	PIYPOPPP
mdish sourcream	ONOUPPPP
mdish soy	PWMPLPPP
mdish soymilk	PYHPOPPP
mdish spam	SLSONPPP
mdish spice	WOLPNPPP
mdish spinach	NJYPOPPP
mdish steamedegg	PJWPPPPP
mdish stirfry	VMMPPPPP
mdish stuffing	UNRPLPPP
mdish sugar	PRHPUPPP
mdish sweet	QSPPMPOP
mdish sweetpotato	PKUPPPPP
mdish sweetsauce	PMTPOPPP
mdish tahini	OKXPNPPP
mdish tea	SOSPLPPP
mdish telur	POTPMPPP
mdish toast	NLZPKPPP
mdish tofu	OLWPOPPP
mdish tomato	OMPPUPPP
mdish tomyam	PLVPNPPP
mdish tortilla	PKSROPPP
mdish tostada	PLTPPPPP
mdish tuna	OIVOTPPP
mdish tunamayonnaise	PJWPOPPP
mdish turkeymince	PMTPPPPP
mdish ume	OMUPOPPP
mdish vegetable	RHYPMPPP
mdish vermicelli	POVPKPPP
mdish vinegar	MRVPKPPP
mdish wedgewithsourcream	PLPPUPPP
mdish wedgewithsourcreamandsweetchili	OXOPKPPP
mdish whiterice	PVKPOPPP
mdish whitesauce	PLURMPPP
mdish wingandchip	PVPPJPPP
mdish wontonmeedry	PPTPLPPP
mdish yogurt	PTSPJPPP
mdish youtiao	OKZPLPPP
mdish ytfdry	PPUPKPPP
mdish zichar	VMOPOPPP
mdish \u70eb\u9752\u83dc	PULPOPPP
mdrink apple	PJVPQPPP
mdrink carrot	PKUPPPPP
mdrink coconut	PNVPLPPP
mdrink cracker	PLPPTPPP
mdrink cucumber	PKWPNPPP
mdrink egg	SLOMUPPP
mdrink grapefruit	POMPTPPP
mdrink orange	PJWPOPPP
mdrink raspberry	PLNPVPPP
mdrink salt	PPJPVPPP
mdrink strawberry	PMKPXPPP
mdrink sugar	QKURNPPP
mdrink sweet	POUPLPPP
mdrink watermelon	PNVPLPPP
megg avocado	OUMPPPPP
megg baconeggandcheese	PPUPKPPP
megg cauliflowerrice	PMPPSPPP
megg cheese	QPIPWPPP
megg chip	PTPPLPPP
megg congee	PMPPTPPP
megg egg	QF[PNPPP
megg feta	PXLPLPPP
megg halloumi	NWLPOPPP
megg ham	OSMROPPP
megg hollandaise	MNXOOPPP
megg italiandressing	PPMPTPPP
megg milk	PKWPNPPP
megg mushroom	PVLPPPPP
megg onion	OLUPPPPP
megg pav	PUKPPPPP
megg pepperandonion	POWPJPPP
megg poachedegg	PKUPPPPP
megg porkcongee	PLOPUPPP
megg salmon	PJUPQPPP
megg sourdough	OXLPMPPP
megg soymilk	PTMPOPPP
megg spinach	PSJPSPPP
megg toast	NVNPNPPP
megg water	PLTPPPPP
mfat marmite	PTPPLPPP
mfat pav	PKTPQPPP
mfish basil	PMOPUPPP
mfish breadstuffing	PLOPUPPP
mfish brownrice	PZIPMPPP
mfish cabbage	PTMPOPPP
mfish chip	PXNPKPPP
mfish egg	PUKPPPPP
mfish garlicbutter	PNUPLPPP
mfish lemon	PSJPSPPP
mfish mayonnaise	ORLPSPPP
mfish noodle	PTNPOPPP
mfish papadum	PKUPPPPP
mfish pea	OVMPOPPP
mfish potato	QTNPNPPP
mfish quinoa	PTMPOPPP
mfish rice	QWNOKPPP
mfish salad	PISPSPPP
mfish shrimp	PKXPNPPP
mfruit almond	OWLPNPPP
mfruit almondbutter	PVLPNPPP
mfruit brownsugar	PSQPNPPP
mfruit cheddar	PWMPLPPP
mfruit cheese	PUNPLPPP
mfruit chia	PVKPOPPP
mfruit coffee	PWOPJPPP
mfruit cottagecheese	PTOPMPPP
mfruit cream	SSLPNPPP
mfruit crumble	ONNPUPPP
mfruit driedmango	PPPPPPPP
mfruit durian	PMNPUPPP
mfruit fruit	UMOPOPPP
mfruit fruitcake	PKPPUPPP
mfruit ginger	PJOPWPPP
mfruit green	PSSPJPPP
mfruit greentea	PIPPWPPP
mfruit guavajuice	PNPPRPPP
mfruit honey	PVMPMPPP
mfruit jam	SDNM^PPP
mfruit juice	QIROUPPP
mfruit kiwi	PZMPJPPP
mfruit latte	PVPPJPPP
mfruit lime	PNMPUPPP
mfruit mango	RKQPSPPP
mfruit melon	PLUPPPPP
mfruit nut	SMPPQPPP
mfruit oat	PUJPQPPP
mfruit papaya	PUOPLPPP
mfruit peanutbutter	OXIPPPPP
mfruit prosciutto	PVLPOPPP
mfruit raspberry	TKPPPPPP
mfruit salsa	PKPPUPPP
mfruit seed	RLSPOPPP
mfruit sugar	NVNSLPPP
mfruit sweet	XNMPNPPP
mfruit tajin	OWNPMPPP
mfruit tea	PLOPVPPP
mfruit toast	SLOPRPPP
mfruit yogurt	N[KPMPPP
mgrain bowl	LPPPQPUP
mgrain chicken	QTLPOPPP
mgrain chickpea	PULPPPPP
mgrain cream	PONPTPPP
mgrain edamame	PTOPMPPP
mgrain egg	PVNPMPPP
mgrain granola	PLUPOPPP
mgrain honey	PLSPQPPP
mgrain milk	PNMPUPPP
mgrain mushroomsauce	PKPPVPPP
mgrain pesto	RYIPMPPP
mgrain porknoodle	PPTPLPPP
mgrain raisin	PLOPUPPP
mgrain rao	PUMPNPPP
mgrain rice	PLUSMPPP
mgrain roastedvegetable	PUNPNPPP
mgrain salad	PLOPUPPP
mgrain salsa	PPMPSPPP
mgrain sauce	PQPTKPPP
mgrain sausage	RLQNSPPP
mgrain shrimp	QTMPNPPP
mgrain soup	PMPPTPPP
mgrain tomato	PUMPNPPP
mgrain tuna	PXJPNPPP
mgrain vegetable	POMPSPPP
mgrain whey	PULPOPPP
mmeat apple	PKMPXPPP
mmeat applesauce	PUMPNPPP
mmeat avocado	PLPPUPPP
mmeat bacon	PLOPUPPP
mmeat basil	PIXPPPPP
mmeat bluecheese	PTLPPPPP
mmeat butter	PTMPOPPP
mmeat cabbage	PVNPMPPP
mmeat carrot	PTPPLPPP
mmeat cheese	OJQRUPPP
mmeat chicken	PNMPUPPP
mmeat chip	PWOPKPPP
mmeat congeeheiya	VOMPNPPP
mmeat cornonthecob	PUNPMPPP
mmeat demiglace	PKUPPPPP
mmeat drumstick	PMNPVPPP
mmeat egg	PWKPNPPP
mmeat garlicbutter	PIXPPPPP
mmeat kimchi	PVNPLPPP
mmeat mash	PUMPNPPP
mmeat mushroomsauce	PVNPLPPP
mmeat pasta	PSPPNPPP
mmeat pea	OXMPMPPP
mmeat pepper	PKMPXPPP
mmeat potato	RUJNRPPP
mmeat potatosalad	PUOPLPPP
mmeat provolone	PKQPSPPP
mmeat rice	MRJQUPPP
mmeat roti	PWPPJPPP
mmeat salad	PWOPJPPP
mmeat saladchicken	PVPPKPPP
mmeat sauce	PLPSRPPP
mmeat spicyrice	PXLPLPPP
mmeat sweetpotato	PTLPQPPP
mmeat tabouli	PUNPMPPP
mmeat tomato	PIQPVPPP
mmeat vegetable	PNKPWPPP
mmeat whitesauce	PVNPLPPP
mmeat wing	UNOPOPPP
mmilk banana	PXMPLPPP
mmilk cooky	UPOMOPPP
mmilk oatmilk	PWPPKPPP
mmilk sugar	OTMQOPPP
mnut almond	PKPPUPPP
mnut banana	POMPTPPP
mnut chocolate	OLNPWPPP
mnut dryroasted	PLTPPPPP
mnut greentea	PWPPJPPP
mnut hogroasted	UONPMPPP
mnut icedcoffee	PLPPUPPP
mnut milk	PMNPUPPP
mnut peanutbutter	PLOPUPPP
mnut rice	PKPPVPPP
mnut scrambledegg	TNOPOPPP
mnut stirfry	PMPPTPPP
mnut syrup	PLPPTPPP
mnut toast	MOOPUPPP
mpotato bean	PYMPKPPP
mpotato cheese	PMOPTPPP
mpotato chickensalt	PJWPPPPP
mpotato chili	PUKPPPPP
mpotato potato	OMUPOPPP
mpotato tunamayonnaise	PVMPNPPP
mpowder milk	PPLPTPPP
mpowder oatmilk	PULPNPPP
msandwich americancheese	PLQPSPPP
msandwich apple	PXIPPPPP
msandwich arugula	PLTPPPPP
msandwich avocado	SDZPOPPP
msandwich bacon	LMWTLPPP
msandwich baguette	PNWPLPPP
msandwich barbecuesauce	PLTPPPPP
msandwich batatavada	PLTPPPPP
msandwich beef	QMVOMPPP
msandwich biscuit	NLUPQPPP
msandwich blackbean	PLUPPPPP
msandwich boiledegg	PVJPPPPP
msandwich bread	QMPPSPPP
msandwich brownbread	PMWPNPPP
msandwich bun	OJTPSPPP
msandwich burgerwithcheese	PNVPLPPP
msandwich burgerwiththelot	POKPWPPP
msandwich butter	OJWRNPPP
msandwich carrot	PQMPRPPP
msandwich cheddar	PIXPOPPP
msandwich cheddarcheese	PNNPTPPP
msandwich cheese	MKSRSPPP
msandwich chicken	QJXPMPPP
msandwich choppedcheeseonasub	PPUPLPPP
msandwich corn	PSRPLPPP
msandwich cornedbeef	PLUPOPPP
msandwich cornonthecob	PUKPPPPP
msandwich crisp	SVOOKOOP
msandwich croissant	KMVPRPPP
msandwich edam	PJVPPPPP
msandwich egg	NFZPSPPP
msandwich eggrollkolkatastyle	VPPPKPPP
msandwich fry	QZKNLPPP
msandwich garlicsauce	PHXQOPPP
msandwich green	RPKPTPPP
msandwich ham	OF[PPPPP
msandwich hummus	PLXPLPPP
msandwich lettuce	OKYPNPPP
msandwich lettucewrap	PLUPPPPP
msandwich mayonnaise	NLPSSPPP
msandwich milk	MTOPPPPP
msandwich multigrain	NOZPJPPP
msandwich mustard	QMTOOPPP
msandwich onion	NIWTNPPP
msandwich onionring	PTNPNPPP
msandwich paratha	NNUPPPPP
msandwich pate	OPTQLPPP
msandwich pita	ONRPRPPP
msandwich poachedegg	PTLPPPPP
msandwich pork	PPLPTPPP
msandwich porkroll	VPLPNPPP
msandwich potato	LQNSQPPP
msandwich rasherofbacon	OJVPQPPP
msandwich roastedbeef	PIWPPPPP
msandwich rye	OMUPNPPP
msandwich sausage	OKPRSPPP
msandwich shaobingwithegg	PUNPMPPP
msandwich skippy	OMWOOOOO
msandwich smallfry	PYLPNOOP
msandwich sourdough	OIZPNPPP
msandwich spinach	PQPPOPPP
msandwich steak	PPLPUPPP
msandwich sub	OKTPRPPP
msandwich sweetpotatofry	PVKPPPPP
msandwich tastycheese	PNTOPPPP
msandwich toast	PJTPRPPP
msandwich tomato	QJTRNPPP
msandwich tomatosoup	PXKPMPPP
msandwich tunameltonrye	PPTPMPPP
msandwich tzatziki	OMVPOPPP
msandwich water	PWKPNPPP
msandwich wholemeal	NOXPKPPP
msauce caper	PVNPLPPP
msauce carrot	PVOPKPPP
msauce coffee	NVOPMPPP
msauce cucumber	OUQPKPPP
msauce onion	PJPPWPPP
msauce pea	PLOPUPPP
msauce pepper	OXMPMPPP
msauce pita	PXMPLPPP
msauce rice	ORLPSPPP
msauce tomato	PNNPTPPP
msauce whitesauce	PIOPXPPP
mshake almondbutter	PIWPPPPP
mshake banana	OIZPNPPP
mshake berryyogurt	POUPLPPP
mshake boiledegg	PUKPPPPP
mshake cafelatte	PKVPOPPP
mshake chocolate	OMTPPPPP
mshake cocoa	PNVPMPPP
mshake coconutwater	PITPSPPP
mshake coffeemilk	PUPPKPPP
mshake date	NLVPPPPP
mshake honey	PJVPPPPP
mshake juice	VPMPLPPP
mshake lowfatmilk	PMRPPPPP
mshake milk	PKVPOPPP
mshake nonfatmilk	PKUPPPPP
mshake oat	PLWPNPPP
mshake oatmilk	PJUPRPPP
mshake peanutbutter	PIWPRPPP
mshake scoopofvanilla	PKUPPPPP
mshake soymilk	PJUPPPPP
mshake spinach	SLSPNPPP
mshake strawberry	OJXPOPPP
mshake toast	PVMPNPPP
mshake vanillaicecream	PKVPOPPP
mshake water	RIWPNPPP
mshake whey	PHWPPPPP
mshake yogurt	PLTPPPPP
msnack apple	PTNPNPPP
msnack avocado	PYIPNPPP
msnack bry	NVMPOPPP
msnack caramel	NLVPPPPP
msnack cheese	SRQPLPPP
msnack chip	PMLPWPPP
msnack chocolate	OUMPOPPP
msnack cottagecheese	OWLPOPPP
msnack creamcheese	PTLPPPPP
msnack frenchoniondip	PVNPLPPP
msnack greentea	OUOPMPPP
msnack ham	PSLPQPPP
msnack hummus	PSNPOPPP
msnack jagarikosalad	PPXPHPPP
msnack nut	PLOPUPPP
msnack peanut	PUMPNPPP
msnack peanutbutter	TPMNRPPP
msnack ricecake	PMOPUPPP
msnack ricepapad	PTPPLPPP
msnack salsa	OWJPQPPP
msnack salt	TKQPPPPP
msnack sourcream	PKPPUPPP
msoup ajitama	PLTPPPPP
msoup apple	UMPPNPPP
msoup avocado	PTLPPPPP
msoup ayam	PNLPVPPP
msoup banmiansoup	PPTPLPPP
msoup bean	OMWPMPPP
msoup beef	ONVPLPPP
msoup begedil	PTLPPPPP
msoup bowl	LNOOPPVR
msoup bread	OUOONPPP
msoup brisketrice	POUPLPPP
msoup brownrice	PYHPOPPP
msoup caldodepollo	OKSPSPPP
msoup carrot	OJXPPPPP
msoup cherry	WMLPPPPP
msoup chicken	NPXPJPPP
msoup chickennoodle	PMZPHPPP
msoup ciabatta	PTLPOPPP
msoup cream	QNSPNPPP
msoup egg	PSQPMPPP
msoup eggnoodle	PIWPQPPP
msoup fishball	PLWPNPPP
msoup fishcake	PKWPNPPP
msoup geotjeori	PSMPPPPP
msoup ginger	PMSPPPPP
msoup gravy	MPKSUPPP
msoup jangjorim	PVJPPPPP
msoup kaedama	PTLPPPPP
msoup katsu	WOMPMPPP
msoup kimchi	PUKPQPPP
msoup lentil	NNTPPPPP
msoup meekia	PLSPRPPP
msoup meesua	PVKPPPPP
msoup nasiimpit	PLTPPPPP
msoup noodle	SMOQPPPP
msoup peanut	MNQUOPPP
msoup pho	TOMPPPPP
msoup pork	NMYPLPPP
msoup potato	PH\\PLPPP
msoup radish	PLUPPPPP
msoup ramen	OOUPNPPP
msoup rib	ONUPNPPP
msoup rice	M_JRIPPP
msoup ricenoodle	PHXPPPPP
msoup roll	MYMPLPPP
msoup shrimp	PKWPOPPP
msoup somen	PLUPOPPP
msoup soup	XOLRKPPP
msoup sourcream	PXJOOPPP
msoup sourdough	PTNPOPPP
msoup spice	NOVPNPPP
msoup toast	RQNPOPPP
msoup tofu	PMZPJPPP
msoup tomato	PKUPPPPP
msoup tomatosoup	PLXPMPPP
mspice chicken	PNNPTPPP
mspice oatmeal	PNPPRPPP
mspice rice	PLOPUPPP
mspice tea	NLOPWPPP
msugar butter	PMNPUPPP
msugar cannedpeach	PULPOPPP
msugar creamtea	PSPPMPPP
msugar toast	OKPPVPPP
msugar yoajung	UOPPLPPP
msweet almond	PNTPOPPP
msweet almondbutter	PKRPSPPP
msweet almondmilk	PJVPPPPP
msweet anko	OLXPNPPP
msweet apricot	MOVPMPPP
msweet bacon	SSLMQPPP
msweet banana	OKUPRPPP
msweet berry	MTPPPPPP
msweet biscoff	LPTPPPPP
msweet brioch	PKVPOPPP
msweet brownsugar	PLXPMPPP
msweet browny	PNIPXPPP
msweet butter	OYLPMPPP
msweet cake	PNMPUPPP
msweet challah	PLTPPPPP
msweet cheddar	PTMPOPPP
msweet cheese	POVPKPPP
msweet chiaseed	PLTPPPPP
msweet chocolate	OMRPSPPP
msweet chocolateicing	PMPPSPPP
msweet cocoa	OLSPRPPP
msweet cooky	NRMPSPPP
msweet creamer	PLPPTPPP
msweet creamtea	PUPPKPPP
msweet crisp	OLOPVPPP
msweet custard	LTRRLPPP
msweet douhuawithpeanut	PTPPLPPP
msweet egg	PC^POPPP
msweet frappuccino	PMPPTPPP
msweet frozenyogurt	PNJPXPPP
msweet fruit	PMNPUPPP
msweet ginger	SRJPQPPP
msweet grahamcracker	PMTPOPPP
msweet hawthorn	PLTPPPPP
msweet icing	NLUROPPP
msweet kcalmatecheese	PPVPJPPP
msweet kopio	PTMPOPPP
msweet ladyfinger	PLTPPPPP
msweet lentil	POMPTPPP
msweet mango	PQRPMPPP
msweet maplesyrup	OVMPOPPP
msweet marshmallow	PNWPKPPP
msweet meringue	NNVPNPPP
msweet milk	RSOOMPPP
msweet oatmilk	PKPPVPPP
msweet orange	RMUPMPPP
msweet peanutbuttercup	PPTPLPPP
msweet pepper	UMNPPPPP
msweet pistachio	PKXPMPPP
msweet puffpastry	PLTPPPPP
msweet redbean	PNVPMPPP
msweet rice	PLMPXPPP
msweet saltedegg	PNUPNPPP
msweet sconewithclottedcreamandjam	PXOPJPPP
msweet scoopofvanilla	PUMPPPPP
msweet seasalt	POMPUPPP
msweet softserve	POTPMPPP
msweet soymilk	PLTPPPPP
msweet sweet	POUPNPPP
msweet sweetpotato	PJXPOPPP
msweet taro	OJWPPPPP
msweet tea	JUNPSPPP
msweet walnut	OJWPQPPP
msweet whey	PLTPPPPP
msweet whitechocolate	POVPLPPP
msweet wholemeal	OOLPXPOP
msweet yam	PNSPPPPP
msweet youtiao	PTMPPPPP
mundefined 196doublelemon	OJNSVPPP
mundefined 5star	UKPPPPPP
mundefined apple	OSOOPPPP
mundefined applecidervinegar	ULPPPPPP
mundefined asparagus	NUPPMPPP
mundefined banana	MRNPSPPP
mundefined bean	VGRPPPPP
mundefined beefnoodle	TMPPPPPP
mundefined bhutta	LTPPPPPP
mundefined biscuit	NRPPPPPP
mundefined blackcoffee	OPOPSPPP
mundefined blackeyedpea	VLPPNPPP
mundefined bowl	OPPPQSOO
mundefined bread	VIQPQPPP
mundefined breadandbutter	WLPPPPPP
mundefined brisket	QOTPLPPP
mundefined brussel	SMOPPPPP
mundefined bun	VKMPSPPP
mundefined butter	UFOOWPPP
mundefined candy	UKPPPPPP
mundefined cappuccino	KWPPNPPP
mundefined caramel	SLRPOPPP
mundefined celery	MTPPPPPP
mundefined cheddar	PNQPSPPP
mundefined cheshirecheese	QOPPPPPP
mundefined chickenrice	SLUPMPPP
mundefined chip	SJRPRPPP
mundefined cholebhature	RNPPPPPP
mundefined chorizo	PNVPLPPP
mundefined christmadinner	LTPPPPPP
mundefined cinnamonroll	TLPPPPPP
mundefined cocoa	SMLPSPPP
mundefined coffee	SJQPRPPP
mundefined cortado	KVPPPPPP
mundefined crabby	UKPPPPPP
mundefined crackling	YGPPPPPP
mundefined cream	SKSPNPPP
mundefined crepe	LTPPPPPP
mundefined crisp	UMOPROPP
mundefined custard	WGPPRPPP
mundefined cutting	SMPPPPPP
mundefined dabba	XIPPPPPP
mundefined dahi	VMPPMPPP
mundefined daikon	PLPPTPPP
mundefined deepdish	UKPPPPPP
mundefined dietcoke	TITOPPPP
mundefined dip	SMOPPPPP
mundefined egg	TMMPSOPP
mundefined eggtart	LSOPQPPP
mundefined eggwhite	WKOPPPPP
mundefined fish	TKPPQPPP
mundefined flatbread	OUPPLPPP
mundefined friedchicken	TJOPRPPP
mundefined frozendinner	TLPPPPPP
mundefined ginger	NTPPNPPP
mundefined girldinner	UKPPPPPP
mundefined glazeddoughnut	WIPPPPPP
mundefined gnocchi	MSTPLPPP
mundefined granola	UJOPSPPP
mundefined greentea	SLPPQPPP
mundefined halfbaked	YGPPPPPP
mundefined herb	TKPPQPPP
mundefined honey	VIOPRPPP
mundefined hotelbreakfast	WIPPPPPP
mundefined icecream	QKTPQPPP
mundefined idlivada	PPVPJPPP
mundefined jelly	JWPPPPPP
mundefined jerseymikeregular	UKPPPPPP
mundefined kebab	UKPPPPPP
mundefined kopi	SLPPQPPP
mundefined latte	RNPPPPPP
mundefined lemon	VIOPQPPP
mundefined lemonpepper	PNUPLPPP
mundefined lunchbox	VMPPNPPP
mundefined malacrayfish	PPVPJPPP
mundefined maplesyrup	PLOPUPPP
mundefined mealprepbox	WKPPOPPP
mundefined milk	TISPQPPP
mundefined minestrone	LUOPPPPP
mundefined mint	SIPPSPPP
mundefined munchy	TLPPPPPP
mundefined mutton	TLPPPPPP
mundefined natto	MSPPPPPP
mundefined ninetyninecone	TLPPPPPP
mundefined noodle	MSOPQPPP
mundefined oat	NRQOQOOO
mundefined oldfashioned	WIPPPPPP
mundefined olive	UIQPRPPP
mundefined omelette	MTMPTPPP
mundefined onion	TPOOMPPP
mundefined oysteregg	PNUPMPPP
mundefined pea	UKLPTPPP
mundefined peanutbutter	QJPPVPPP
mundefined peasoup	WJPPPPPP
mundefined pepper	TKQPQPPP
mundefined pho	MTOPPPPP
mundefined plum	UJOPRPPP
mundefined pokebowl	LTPPPPPP
mundefined port	TLPPPPPP
mundefined proteinbar	MUOPOPPP
mundefined rasher	VJPPPPPP
mundefined rice	WKQOPOPP
mundefined risotto	KUPPPPPP
mundefined roll	VIQPPPPP
mundefined rye	TKNPSPPP
mundefined saffron	TLPPPPPP
mundefined salad	KVMPSPPP
mundefined saladbar	UKPPPPPP
mundefined salmon	NTMPQPPP
mundefined salt	ULPPPPPP
mundefined sambal	PLPPUPPP
mundefined seed	UKPPPPPP
mundefined shady	UKPPPPPP
mundefined sherry	UMOPPPPP
mundefined shortstack	TLPPPPPP
mundefined sidesalad	OLPPUPPP
mundefined skyr	LTPPPPPP
mundefined smallfry	UIRPPPPP
mundefined smoothy	LUPPPPPP
mundefined soymilk	PKNPXPPP
mundefined squash	RIPPUPPP
mundefined sugar	TJROQPPP
mundefined sundaylunch	SMPPPPPP
mundefined sweet	TMNPSOPP
mundefined sweetpotato	RJQPTPPP
mundefined syrup	UKOPQPPP
mundefined tarofreshmilk	PPWPJPPP
mundefined taromilktea	ULPPPPPP
mundefined tea	TLPPQPPP
mundefined toasty	TMPPOPPP
mundefined tomato	WKPPNPPP
mundefined tuna	OQLPUPPP
mundefined tunainspringwater	PIVPQPPP
mundefined wholefoodhotbar	XJPPNPPP
mundefined wholemeal	LUNPSOPP
mundefined wholemilk	ONNPVPPP
mundefined wine	SMPPPPPP
mundefined yogurtcoveredraisin	PIUPSPPP
mundefined zichar	SMPPPPPP
mundefined zucchini	OQTPMPPP
mundefined \u5c0f\u9f99\u867e	WLPPMPPP
mvegetable apple	OMLPXPPP
mvegetable bean	PTOPLPPP
mvegetable beef	PPKPUPPP
mvegetable beer	PUOPLPPP
mvegetable beet	PNKPWPPP
mvegetable blackbean	PQKPTPPP
mvegetable brownrice	PSMPQPPP
mvegetable cauliflower	POOPQPPP
mvegetable cheese	POMPUPPP
mvegetable chickpea	PONPTPPP
mvegetable chiliflake	PUNPMPPP
mvegetable chip	RKOOUPPP
mvegetable cob	ULOPPPPP
mvegetable cupcorn	PLTPPPPP
mvegetable curry	PJOPXPPP
mvegetable dal	PWPPIPPP
mvegetable dressing	ONNOWPPP
mvegetable egg	PTLPQPPP
mvegetable frenchdressing	PNOPSPPP
mvegetable frittata	PJPPVPPP
mvegetable garlic	PKVPPPPP
mvegetable goatcheese	PKSOSPPP
mvegetable green	QKROVOOO
mvegetable juice	PLPPTPPP
mvegetable lemon	PYKPLPPP
mvegetable lentil	PVPPKPPP
mvegetable lentilsoup	PJPPVPPP
mvegetable moongdal	PWMPLPPP
mvegetable paneer	PKSPSPPP
mvegetable papaya	PPLPTPPP
mvegetable peanutbutter	PUMPOPPP
mvegetable pepper	RTJPPPPP
mvegetable pesto	PLOPUPPP
mvegetable pork	POKPVPPP
mvegetable potato	SMPLSPPP
mvegetable ranch	NSNSNPPP
mvegetable rice	OYLRKPPP
mvegetable ricebowl	PLPPTPPP
mvegetable ricenoodle	PUNPLPPP
mvegetable risotto	PINPYPPP
mvegetable salad	PHNPZPPP
mvegetable salmon	PNUPMPPP
mvegetable salt	OUNSKPPP
mvegetable shrimp	PTLPPPPP
mvegetable soup	OJOPZPPP
mvegetable sourdough	OSLPQPPP
mvegetable steamedeggplantwithgarlic	PKOPVPPP
mvegetable tagliatelle	PKPPVPPP
mvegetable tahini	PVMPMPPP
mvegetable tofu	PKPPUPPP
mvegetable tomato	OSLPRPPP
mvegetable tomatosauce	PLOPVPPP
mvegetable vegetable	SQKPRPPP
mvegetable walnut	PMVOOPPP
mvegetable yogurt	PTOPMPPP
myogurt granola	MUNRNPPP
myogurt honey	OUOPNPPP
myogurt kiwi	PVLPNPPP
myogurt mango	NJUPSPPP
myogurt orange	PMMPWPPP
myogurt passionfruit	PWLPMPPP
myogurt raspberry	PUNPMPPP
myogurt yogurt	OHTPUPPP
nalcohol name  alcohol	MK]ONPOO
nalcohol name  drink	PKNPVPPP
nalcohol name  fish	QMNPUPPP
nalcohol name  fruit	QGYOQPPP
nalcohol name  meat	URLPNPPP
nalcohol name  sauce	TKROPPPP
nalcohol name  snack	NYOPJPPP
nalcohol name  sweet	SMUPLPPP
nalcohol name and alcohol	NOMO[NOO
nalcohol name and drink	PJPPWPPP
nalcohol name and snack	OTOPNPPP
nalcohol name comma alcohol	PH[PNPPP
nalcohol name comma vegetable	PTMPPPPP
nalcohol name madewith alcohol	PLVPNPPP
nalcohol name with alcohol	PE\\POPPP
nalcohol name with drink	PJYPMPPP
nalcohol name with fruit	QJWPNPPP
nalcohol part  cafe	POUPKPPP
nalcohol part  drink	OOMPVPPP
nalcohol part and alcohol	PPTPLPPP
nalcohol part and drink	PNWPLPPP
nalcohol part and fruit	PPUPLPPP
nalcohol part with alcohol	OMVPOPPP
nalcohol part with drink	PIXPOPPP
nbean name  dish	RHNPXPPP
nbean name  egg	PYLPMPPP
nbean name  fish	PUKPPPPP
nbean name  grain	OWNPMPOP
nbean name  meat	PSLPQPPP
nbean name  sandwich	PLOPUPPP
nbean name  sauce	PVPPJPPP
nbean name  vegetable	PWJPOPPP
nbean name and meat	PUNPLPPP
nbean name comma dish	PVMPNPPP
nbean name comma sweet	NVOPMPPP
nbean name on bread	OYKPMPPP
nbean name with bean	PLMPWPPP
nbean name with grain	PULPOPPP
nbean name with sauce	PWKPNPPP
nbean part  sauce	OOVPLPPP
nbread name  alcohol	PUNPNPPP
nbread name  bread	NIUOWOOO
nbread name  cafe	RZOPFPPP
nbread name  cereal	SSPPKPPP
nbread name  cheese	OXOPKPPP
nbread name  dish	O[OQGPPP
nbread name  drink	RVOPJPPP
nbread name  egg	PYLPKPPP
nbread name  fat	N[NQHPPP
nbread name  fish	TTNLNPPP
nbread name  fruit	WQKPMPPP
nbread name  nut	PULSMPPP
nbread name  sandwich	OJRPVPPP
nbread name  sauce	RXMOJPPP
nbread name  sweet	QVOPKPPP
nbread name  vegetable	N[NPJPPP
nbread name  yogurt	PVLPNPPP
nbread name and cafe	PTPPLPPP
nbread name and dish	MZOPKPPP
nbread name and sauce	PVOPLPPP
nbread name and vegetable	OWOPJPPP
nbread name comma cured	PUMPNPPP
nbread name comma dish	OXLPNPPP
nbread name comma egg	PTMPOPPP
nbread name in fat	OTMPPPPP
nbread name with bean	OWKPOPPP
nbread name with bread	PIYPOPPP
nbread name with fat	OYKPOPPP
nbread name with fruit	QLNPTPPP
nbread name with nut	O[JPNPPP
nbread name with sauce	PWNOLPPP
nbread name with sugar	N^FPOPPP
nbread name with sweet	PVKPPPPP
nbread part  cheese	PPUPLPPP
nbread part  sauce	PORPPPPP
nbread part  vegetable	PPWPIPPP
nbread part comma cafe	PTLPPPPP
ncafe name  bean	SMJRUPPP
ncafe name  bread	RWNPJPPP
ncafe name  cafe	QCVOZOOO
ncafe name  cereal	QIRPUPPP
ncafe name  dish	SRMPNPPP
ncafe name  fruit	QTNPMPPP
ncafe name  nut	QKYPKPPP
ncafe name  sauce	KPQWNPPP
ncafe name  soup	NUPNPPPP
ncafe name  spice	PNVPLPPP
ncafe name  sugar	NMNTTPPP
ncafe name  sweet	PSRPKPPP
ncafe name and fruit	OUPPLPPP
ncafe name and sweet	LYMSLPPP
ncafe name comma cafe	PD\\OROOP
ncafe name comma dish	PUMPOPPP
ncafe name madewith cafe	PNSPPPPP
ncafe name madewith milk	PLXPMPPP
ncafe name stop milk	PKPPUPPP
ncafe name with drink	PMUPNPPP
ncafe name with fruit	RLSPPPPP
ncafe name with sugar	NVMPOPPP
ncafe name with sweet	SSKPOPPP
ncafe part  cafe	OKTQQPPP
ncafe part  milk	MMVOQPPP
ncafe part  sweet	OSJQUPPP
ncafe part and milk	PLUPOPPP
ncafe part and sugar	PXIPPPPP
ncafe part with sugar	PVIPQPPP
ncereal name  bread	UQONMPPP
ncereal name  cereal	OISPXPOP
ncereal name  drink	QPSPLPPP
ncereal name  egg	PUNPMPPP
ncereal name  fruit	PZJPMPPP
ncereal name  milk	N\`JPIPPP
ncereal name  nut	ORUPKPPP
ncereal name  powder	OUMPOPPP
ncereal name  sandwich	NWPOKPPP
ncereal name  sugar	NPVPLPPP
ncereal name  sweet	UKNPSPPP
ncereal name  yogurt	PVLPNPPP
ncereal name and milk	PVNPLPPP
ncereal name comma cereal	PIXPPPPP
ncereal name comma milk	PYIPOPPP
ncereal name with cereal	POTPNPPP
ncereal name with drink	PNUPMPPP
ncereal name with fruit	PXJPOPPP
ncereal name with milk	O\`DPNPPP
ncereal name with nut	PWFPSPPP
ncereal name with powder	PUKPPPPP
ncereal name with sugar	OWKPOPPP
ncereal part  cereal	PPLPUPPP
ncereal part  drink	PPLPUPPP
ncereal part and milk	PJWPPPPP
ncereal part comma egg	PMSPPPPP
ncereal part comma fruit	PNSPPPPP
ncereal part comma milk	PKVPPPPP
ncereal part comma nut	PMSPPPPP
ncereal part line milk	PLTPPPPP
ncereal part with fruit	PWKPOPPP
ncheese name  bread	QMMPVPPP
ncheese name  cheese	OMQPTPPP
ncheese name  cured	PYLPKPPP
ncheese name  dish	QHNQXPPP
ncheese name  egg	PFOP[PPP
ncheese name  fruit	OZJPNPPP
ncheese name  snack	PXOPIPPP
ncheese name  spice	PXKPMPPP
ncheese name  sugar	PXNPJPPP
ncheese name  sweet	PKMPXPPP
ncheese name  vegetable	RTKPPPPP
ncheese name and dish	PJPPVPPP
ncheese name and sauce	PKPPVPPP
ncheese name comma snack	OTNPOPPP
ncheese name comma vegetable	PRKPSPPP
ncheese name madewith fat	POLPUPPP
ncheese name on bread	SMLPTPPP
ncheese name with fruit	PXIPPPPP
ncheese name with vegetable	PVKPPPPP
ncured name  cheese	PVJPPPPP
ncured name  cured	RRJPTPPP
ncured name  dish	PENP]PPP
ncured name  egg	PUKPPPPP
ncured name  meat	SKRPOPPP
ncured name  sandwich	PLOPVPPP
ncured name  sauce	PNNPTPPP
ncured name  sugar	PVOPKPPP
ncured name  sweet	PNMPUPPP
ncured name  vegetable	OUMPPPPP
ncured name and sandwich	PLPPTPPP
ncured name comma bread	OUMPOPPP
ncured name comma cheese	PVOPKPPP
ncured name comma vegetable	PTMPPPPP
ncured name with fruit	PUKPPPPP
ncured name with potato	PTLPQPPP
ndish name  alcohol	URMPMPPP
ndish name  bean	MPXPJPPP
ndish name  bread	QNTQMPPP
ndish name  cafe	P\\MPHPPP
ndish name  cheese	KOVSMPPP
ndish name  cured	NOUSKPPP
ndish name  dish	RQPOSONO
ndish name  drink	MZMSIPPP
ndish name  egg	NSRQLPPP
ndish name  fish	NF^QLPPP
ndish name  fruit	SVMPKPPP
ndish name  grain	SNUOJOQO
ndish name  meat	PNYPIPPP
ndish name  nut	QVLNOPPP
ndish name  sauce	QRSQIPPP
ndish name  snack	NWRPIPPP
ndish name  soup	PUPPKPPP
ndish name  spice	OVOQKPPP
ndish name  sweet	VPMONPPP
ndish name  vegetable	NUTQHPPP
ndish name  yogurt	RWMOJPPP
ndish name and bread	NXNPMPPP
ndish name and cafe	OYOPKPPP
ndish name and dish	OWMOQOOO
ndish name and drink	PXNPKPPP
ndish name and grain	PYNPJPPP
ndish name and meat	RQNPOPPP
ndish name and sauce	PXNRIPPP
ndish name and soup	P\\OPFPPP
ndish name and vegetable	OWNQLPPP
ndish name colon bread	NNUPOPPP
ndish name colon cured	ONSPPPPP
ndish name colon dish	PHYPOPPP
ndish name colon fish	PJWPPPPP
ndish name colon grain	OKXPOPPP
ndish name colon meat	NKVPQPPP
ndish name colon sandwich	POSPOPPP
ndish name comma bean	PMSPPPPP
ndish name comma dish	SHXPNPPP
ndish name comma egg	PLUPOPPP
ndish name comma fruit	QYIPNPPP
ndish name comma meat	NLVPQPPP
ndish name comma sweet	PUMPOPPP
ndish name in bread	OSKPRPPP
ndish name in fat	PKVPPPPP
ndish name in sauce	ONTPPPPP
ndish name line meat	PKUPPPPP
ndish name madewith bean	PMTPOPPP
ndish name madewith cheese	PMUPOPPP
ndish name madewith dish	PKVPPPPP
ndish name madewith grain	PHYPOPPP
ndish name madewith vegetable	PORPPPPP
ndish name on bread	OUMPOPPP
ndish name on grain	OWMPMPPP
ndish name on vegetable	OVLPOPPP
ndish name stop meat	PJXPPPPP
ndish name stop potato	PKVPPPPP
ndish name stop sugar	UNOPOPPP
ndish name stop sweet	VONPOOPP
ndish name stop vegetable	PLUPPPPP
ndish name with bean	OGZPQPPP
ndish name with bread	OULPQPPP
ndish name with cured	ONUPPPPP
ndish name with egg	OYIPPPPP
ndish name with fat	PTMPPPPP
ndish name with fish	OD[PSPPP
ndish name with meat	ONWPNPPP
ndish name with other	PUKPPPPP
ndish name with sandwich	PLWPMPPP
ndish name with sauce	OVPOMPPP
ndish name with sugar	PYHPPPPP
ndish name with vegetable	OPUPMPPP
ndish name with yogurt	PUKPPPPP
ndish part  alcohol	POKPWPPP
ndish part  bean	OLWPOPPP
ndish part  bread	QLPPTPPP
ndish part  cheese	PLWPNPPP
ndish part  cured	NM[PIPPP
ndish part  dish	SLUOMPPP
ndish part  egg	OJXQOPPP
ndish part  fat	OPUPMPPP
ndish part  fruit	PLTPQPPP
ndish part  grain	OITRTPOP
ndish part  meat	SOLOTPPP
ndish part  nut	ONUPOPPP
ndish part  other	PLXPMPPP
ndish part  potato	LKZRNPPP
ndish part  sauce	OJRRSPPP
ndish part  snack	NLTTNPPP
ndish part  sweet	MQOOUPPP
ndish part  vegetable	OF\\ROPOO
ndish part and bean	PMUPOPPP
ndish part and cheese	PKUPQPPP
ndish part and dish	PJYPMPPP
ndish part and drink	PUKPPPPP
ndish part and egg	PKVPOPPP
ndish part and fat	PKXPMPPP
ndish part and grain	NKYPOPPP
ndish part and nut	PLUPOPPP
ndish part and potato	OJXPOPPP
ndish part and sauce	PKXPNPPP
ndish part and snack	PLWPNPPP
ndish part and sweet	PLUPPPPP
ndish part and vegetable	OF]PPPPP
ndish part colon vegetable	POQPPPPP
ndish part comma cheese	PMUPPPPP
ndish part comma cured	RKSPPPPP
ndish part comma dish	PKVPOPPP
ndish part comma drink	PYHOPPPP
ndish part comma egg	PJXPPPPP
ndish part comma fat	PHXPPPPP
ndish part comma meat	PLUPPPPP
ndish part comma nut	PKVPPPPP
ndish part comma potato	PHYPPPPP
ndish part comma sweet	PMTPPPPP
ndish part comma vegetable	OKZONOPO
ndish part comma yogurt	PSMPPPPP
ndish part in bread	QIXPOPPP
ndish part in dish	PNSPPPPP
ndish part in sauce	TMSPNPPP
ndish part line dish	PTMPPPPP
ndish part line potato	PLTPPPPP
ndish part line sauce	PLUPPPPP
ndish part line vegetable	PIXPPPPP
ndish part on grain	OJYPOPPP
ndish part with bread	OXIPPPPP
ndish part with fish	OLUPPPPP
ndish part with grain	OWKPOPPP
ndish part with vegetable	PJXPOPPP
ndrink name  cafe	PHPPYPPP
ndrink name  drink	LHTO[POP
ndrink name  fish	SMMPTPPP
ndrink name  fruit	ND\\PQPPP
ndrink name  meat	PINPXPPP
ndrink name  nut	POVPLPPP
ndrink name  snack	PMPPTPPP
ndrink name  sweet	QOXPIPPP
ndrink name  vegetable	SIWPNPPP
ndrink name and drink	OMOPWPPP
ndrink name comma drink	PHZPNPPP
ndrink name with drink	PMSPPPPP
ndrink name with fruit	PKUPPPPP
ndrink name with vegetable	PIXPPPPP
ndrink part  drink	PPLPTPPP
ndrink part  fruit	PNKPWPPP
ndrink part  vegetable	PLTPPPPP
ndrink part and fruit	PLTPPPPP
ndrink part and spice	PONPSPPP
ndrink part and sugar	PKWPOPPP
ndrink part comma fruit	PLUPPPPP
negg name  bread	MSMPSPPP
negg name  cafe	NZOPIPPP
negg name  egg	QFWOUOOP
negg name  fish	PVNPLPPP
negg name  fruit	QULOOPPP
negg name  milk	PWNPKPPP
negg name  vegetable	PVJPPPPP
negg name colon egg	PMSPPPPP
negg name comma cured	OWNPNPPP
negg name madewith sauce	PPKPVPPP
negg name with bread	PYIPOPPP
negg name with cheese	PTJPRPPP
negg name with egg	PLWPNPPP
negg name with vegetable	QUKPQPPP
negg part  egg	PPMPSPPP
negg part and bread	PULPPPPP
negg part and cheese	PNSPPPPP
negg part and fat	PKUPPPPP
negg part comma bread	PULPPPPP
nfat name  nut	PMOPTPPP
nfat name  sugar	QWOPJPPP
nfat name  vegetable	PVOPKPPP
nfish name  bean	QZJPKPPP
nfish name  dish	ONMPWPPP
nfish name  drink	PUOPLPPP
nfish name  egg	PUMPNPPP
nfish name  fish	ONSPQPOP
nfish name  grain	QTNOOPPP
nfish name  potato	PYOPIPPP
nfish name  sandwich	PKOPWPPP
nfish name  sauce	PVLPNPPP
nfish name  vegetable	PYIPNPPP
nfish name and sauce	PKOPVPPP
nfish name comma fish	MNVPOPPP
nfish name comma grain	OWLPNPPP
nfish name comma potato	OWLPOPPP
nfish name comma vegetable	O\\IPLPPP
nfish name in fat	PNVPLPPP
nfish name in fruit	OPNPTPPP
nfish name madewith fish	PNTPNPPP
nfish name on vegetable	NUNPOPPP
nfish name with alcohol	PULPOPPP
nfish name with bean	PSKPRPPP
nfish name with grain	PUKPQPPP
nfish name with potato	PTMPPPPP
nfish name with vegetable	PWJPOPPP
nfish part in fat	PRKPTPPP
nfruit name  alcohol	QEMO]PPP
nfruit name  bread	RLNPTPPP
nfruit name  cereal	PPLPUPPP
nfruit name  cheese	PXNPKPPP
nfruit name  dish	ULNPSPPP
nfruit name  drink	POLPVPPP
nfruit name  fruit	QNLPVPPP
nfruit name  nut	QZIPMPPP
nfruit name  sauce	RLOPTPPP
nfruit name  shake	PJOPWPPP
nfruit name  snack	PWOPJPPP
nfruit name  spice	QMLPWPPP
nfruit name  sugar	PQLPTPPP
nfruit name  sweet	VKINXPPP
nfruit name  vegetable	ROPPPPPP
nfruit name and drink	PKNPXPPP
nfruit name and fruit	OFLPaPPP
nfruit name and nut	PTMPQPPP
nfruit name and sauce	PUOPLPPP
nfruit name and sweet	TJKPWPPP
nfruit name and yogurt	PVPPKPPP
nfruit name comma cheese	PTMPOPPP
nfruit name comma dish	RQMPOPPP
nfruit name comma drink	OSLPRPPP
nfruit name comma fruit	TOOPOPPP
nfruit name comma sauce	UONPNPPP
nfruit name comma sugar	PQOPPPPP
nfruit name comma sweet	OYKPOPPP
nfruit name in drink	POUPLPPP
nfruit name with cheese	PWJPPPPP
nfruit name with nut	P[FPOPPP
nfruit name with sauce	OWKPOPPP
nfruit name with spice	NSQPOPPP
nfruit name with sugar	PTLPPPPP
nfruit name with yogurt	PVKPPPPP
nfruit part  fruit	PMXPMPPP
nfruit part and fruit	PMTPOPPP
ngrain name  bean	RTNPMPPP
ngrain name  dish	UUIPNPPP
ngrain name  egg	PXKPMPPP
ngrain name  fish	PZLPKPPP
ngrain name  grain	MGSOYORO
ngrain name  meat	PXMPLPPP
ngrain name  milk	PKOPUPPP
ngrain name  sandwich	URNPKPPP
ngrain name  sauce	RWKRKPPP
ngrain name  soup	MXPPKPPP
ngrain name  vegetable	M\\NPJPPP
ngrain name and meat	UROPJPPP
ngrain name and vegetable	PXNPLPPP
ngrain name colon grain	PMUPOPPP
ngrain name comma bean	OUMPPPPP
ngrain name comma vegetable	PSLPRPPP
ngrain name in sauce	PUMPOPPP
ngrain name with egg	PWJPPPPP
ngrain name with fish	PVKPPPPP
ngrain name with fruit	PLOPUPPP
ngrain name with sauce	PQIPWPPP
ngrain name with vegetable	OOMPUPPP
ngrain part  bean	PSSPKPPP
ngrain part  fruit	POVPLPPP
ngrain part  nut	PKUPPPPP
ngrain part  sauce	PQNQPPPP
ngrain part  vegetable	PRUPIPPP
ngrain part and vegetable	POUPNPPP
ngrain part comma dish	PVKPPPPP
ngrain part stop vegetable	PUKPPPPP
ngrain part with sauce	PUKPPPPP
nmeat name  alcohol	PWOPJPPP
nmeat name  bean	PSKPSPPP
nmeat name  bread	PPLPTPPP
nmeat name  cafe	MUPPOPPP
nmeat name  cured	PLOPUPPP
nmeat name  dish	RNLPUPPP
nmeat name  grain	N[IQNPPP
nmeat name  meat	RMORROOO
nmeat name  potato	QYNNJPPP
nmeat name  sandwich	SHLPYPPP
nmeat name  snack	PMNPUPPP
nmeat name  soup	PHOPYPPP
nmeat name  vegetable	PZIPNPPP
nmeat name and cheese	PKOPWPPP
nmeat name and dish	PMOPTPPP
nmeat name and meat	OLMPXPPP
nmeat name and sauce	PLPPTPPP
nmeat name comma grain	OXKPPPPP
nmeat name comma potato	PUMPNPPP
nmeat name comma vegetable	PRLPSPPP
nmeat name with dish	PTIPSPPP
nmeat name with grain	PVIPRPPP
nmeat name with potato	PXJPOPPP
nmeat name with sauce	PTIPSPPP
nmeat name with spice	PJWPOPPP
nmeat name with vegetable	QZFPPPPP
nmeat part  potato	PWLPMPPP
nmeat part  sauce	PRJQTPPP
nmeat part  vegetable	PXJPNPPP
nmeat part and grain	PTLPPPPP
nmeat part comma vegetable	PKUPPPPP
nmeat part with grain	PVJPPPPP
nmeat part with vegetable	PULPPPPP
nmilk name  cafe	QINPXPPP
nmilk name  drink	PWOPKPPP
nmilk name  fruit	P\\KPJPPP
nmilk name  sugar	NWMQMPPP
nmilk name  sweet	RNKNWPPP
nmilk name with cereal	PUKPPPPP
nnut name  bread	NNQPTPPP
nnut name  dish	TKMPTPPP
nnut name  egg	TONPOPPP
nnut name  fruit	QVKPOPPP
nnut name  meat	PNKPWPPP
nnut name  milk	PIOPYPPP
nnut name  nut	OJOPYPPP
nnut name  snack	VJOPRPPP
nnut name  spice	STKPNPPP
nnut name  sweet	OILP\\PPP
nnut name  vegetable	PLPPTPPP
nnut name comma sweet	OOLPVPPP
nnut part  sweet	MOVPPPPP
nother name comma fruit	PUNPNPPP
npotato name  bean	PWJPPPPP
npotato name  cafe	QSOPMPPP
npotato name  drink	PTOPNPPP
npotato name  egg	PVNPLPPP
npotato name  potato	MLPOZOOO
npotato name  sauce	PZMPIPPP
npotato name  vegetable	PORPOPPP
npotato name and vegetable	OTOPNPPP
npotato name comma potato	PLUPOPPP
npotato name with dish	PVJPPPPP
npotato name with fat	OTNPOPPP
npotato name with sauce	POLPUPPP
npotato name with vegetable	TOKPRPPP
npowder name  drink	PTMPPPPP
npowder name  milk	PVMPNPPP
npowder name  snack	PNPPSPPP
nsandwich name  bread	MJRRTPPP
nsandwich name  cafe	QYOPGPPP
nsandwich name  cured	MLYSLPPP
nsandwich name  drink	QWNOKPPP
nsandwich name  egg	NI\\PMPPP
nsandwich name  fish	PMWPLPPP
nsandwich name  fruit	RXLPIPPP
nsandwich name  meat	MO\\OIPPP
nsandwich name  nut	OMWPMPPP
nsandwich name  sandwich	SMONVONO
nsandwich name  snack	QWLPMPPP
nsandwich name  vegetable	NLSVMPPP
nsandwich name and drink	PYNPJPPP
nsandwich name and potato	OWOPLPPP
nsandwich name and sandwich	OLOOYOOO
nsandwich name and vegetable	PUPPLPPP
nsandwich name colon bread	PMVPNPPP
nsandwich name comma cheese	OKRPUPPP
nsandwich name comma cured	PKVPOPPP
nsandwich name comma dish	PKWPOPPP
nsandwich name comma vegetable	SKSPOPPP
nsandwich name in sandwich	NONPWOPP
nsandwich name line snack	OSPPOPPP
nsandwich name madewith meat	PPQPPPPP
nsandwich name on bread	OKXPOPPP
nsandwich name on sandwich	NKRPWPPP
nsandwich name on sweet	OLPPUPPP
nsandwich name stop cured	PKVPPPPP
nsandwich name with bean	PHYPPPPP
nsandwich name with bread	PF\\POPPP
nsandwich name with cafe	PUKPPPPP
nsandwich name with cheese	PGVPTPPP
nsandwich name with cured	OFZPQPPP
nsandwich name with dish	PFZPPPPP
nsandwich name with fish	PJWPOPPP
nsandwich name with meat	PHYPOPPP
nsandwich name with potato	PVKPPPPP
nsandwich name with sauce	OJZPOPPP
nsandwich name with snack	PULPPPPP
nsandwich name with vegetable	QIWPPPPP
nsandwich part  bread	NLRNVPPP
nsandwich part  cafe	SUKMPPPP
nsandwich part  cheese	OKYRLPPP
nsandwich part  cured	OLOSTPPP
nsandwich part  drink	TPQPKPPP
nsandwich part  fat	PLUPOPPP
nsandwich part  meat	PNKPWPPP
nsandwich part  potato	NLOURPPP
nsandwich part  sauce	OKUSOPPP
nsandwich part  spice	POVPKPPP
nsandwich part  vegetable	OLWPNPPP
nsandwich part and bread	PKVPOPPP
nsandwich part and cheese	PKSPRPPP
nsandwich part and drink	PXIPPPPP
nsandwich part and milk	PVJPPPPP
nsandwich part and sauce	OH\\PNPPP
nsandwich part comma cheese	OIZPNPPP
nsandwich part comma fat	PLTPPPPP
nsandwich part comma sauce	ONTPOPPP
nsandwich part comma vegetable	PJWPPPPP
nsandwich part in bread	OGZPOPPP
nsandwich part line sauce	PKVPPPPP
nsandwich part on bread	OG]PNPPP
nsauce name  bread	QNMPVPPP
nsauce name  cheese	PWMPMPPP
nsauce name  drink	MTRPMPPP
nsauce name  egg	PTOPLPPP
nsauce name  fruit	NZMPLPPP
nsauce name  grain	OOKPWPPP
nsauce name  meat	PQIPWPPP
nsauce name  nut	OLPPUPPP
nsauce name  other	PVNPLPPP
nsauce name  sandwich	PMNPVPPP
nsauce name  spice	PUQPKPPP
nsauce name  sweet	PPJPVPPP
nsauce name  vegetable	PWNPMPPP
nsauce name and sauce	PKOPXPPP
nsauce name and snack	PUOPLPPP
nsauce name and vegetable	OOOPTPPP
nsauce name comma sauce	PKOPWPPP
nsauce name madewith yogurt	PNRPOPPP
nsauce name with vegetable	OVIPSPPP
nshake name  cafe	QHXPOPPP
nshake name  fruit	ONWOMPPP
nshake name  sweet	PNXPJPPP
nshake name colon shake	PPMPSPPP
nshake name madewith fruit	PNSPOPPP
nshake name with drink	PIXPPPPP
nshake name with fruit	PHYPOPPP
nshake name with milk	PHYPPPPP
nshake name with nut	PGYPPPPP
nshake name with powder	PHYPPPPP
nshake name with sauce	PIWPPPPP
nshake name with sugar	PIWPPPPP
nshake name with sweet	PLTPOPPP
nshake name with vegetable	PKUPPPPP
nshake part  drink	VPMPNPPP
nshake part  fruit	PLSPQPPP
nshake part  milk	PLSPRPPP
nshake part  nut	PKTPSPPP
nshake part  powder	PNKPXPPP
nshake part  sweet	PPIPWPPP
nshake part and drink	RGWPPPPP
nshake part and fruit	PWIPPPPP
nshake part and milk	PHYPPPPP
nshake part and yogurt	PLTPPPPP
nshake part comma cereal	PMSPPPPP
nshake part comma drink	PLUPPPPP
nshake part comma fruit	PHYPPPPP
nshake part comma milk	PKUPPPPP
nshake part comma nut	PKUPPPPP
nshake part comma yogurt	PMSPPPPP
nshake part line milk	PLTPPPPP
nshake part line powder	PLTPPPPP
nsnack name  cafe	PXOPJPPP
nsnack name  dish	TJXPJPPP
nsnack name  drink	OZMPJPPP
nsnack name  fish	QUOPKPPP
nsnack name  fruit	PVOPLPPP
nsnack name  meat	PJYPMPPP
nsnack name  nut	SMSONPPP
nsnack name  potato	QLPPTPPP
nsnack name  snack	NHWOWOOO
nsnack name  soup	PJYPMPPP
nsnack name  spice	PJXPNPPP
nsnack name  vegetable	PLSPQPPP
nsnack name  yogurt	PXNPLPPP
nsnack name and cafe	NVPPLPPP
nsnack name and cheese	QUOPKPPP
nsnack name and sauce	PWNOLPPP
nsnack name and vegetable	PPPPPPPP
nsnack name comma spice	PONPTPPP
nsnack name in cafe	OTLPPPPP
nsnack name with cheese	O\\JPMOPP
nsnack name with cured	PUMPOPPP
nsnack name with fish	PUMPOPPP
nsnack name with nut	PSKPSPPP
nsnack name with sauce	O]FPNPPP
nsnack name with snack	PUOPMOPP
nsnack name with sugar	OVKPPPPP
nsnack part  sauce	PPJPWPPP
nsnack part  vegetable	PPJPVPPP
nsnack part and snack	PPJPWPPP
nsoup name  bean	MURPLPPP
nsoup name  bread	QWNQIPPP
nsoup name  cafe	QVOPJPPP
nsoup name  dish	RRPQJPPP
nsoup name  egg	OXNPKPPP
nsoup name  grain	PQSQIOTO
nsoup name  meat	MPXQJPPP
nsoup name  nut	MPNUPPPP
nsoup name  potato	PJRPTPPP
nsoup name  snack	LSOSPPPP
nsoup name  soup	QISSROOO
nsoup name  spice	OOUPNPPP
nsoup name  vegetable	NSTPKPPP
nsoup name and bread	OYOPIPPP
nsoup name and dish	OWOPKPPP
nsoup name and drink	PUPPLPPP
nsoup name and grain	PTPPNPPP
nsoup name colon soup	PLWPNPPP
nsoup name comma grain	ONUPOPPP
nsoup name comma soup	QJWPNPPP
nsoup name stop grain	PJVPPPPP
nsoup name with bean	PIXPOPPP
nsoup name with bread	OZIPOPPP
nsoup name with cured	PWKPOPPP
nsoup name with fish	PLVPNPPP
nsoup name with fruit	WKOPPPPP
nsoup name with other	PJVPPPPP
nsoup name with sauce	PMTPPPPP
nsoup name with snack	PMSPPPPP
nsoup name with spice	OMUPOPPP
nsoup name with sweet	PJVPPPPP
nsoup part  dish	QOTPLPPP
nsoup part  egg	OKYQMPPP
nsoup part  fat	PQTPKPPP
nsoup part  grain	OONRRPOR
nsoup part  nut	PNMPUPPP
nsoup part  potato	POUPLPPP
nsoup part  snack	PPMPTPPP
nsoup part  soup	RLKOYPPP
nsoup part  vegetable	OOWPKPPP
nsoup part and meat	OKXPOPPP
nsoup part comma bread	PVKPPPPP
nsoup part in soup	VMQPMPPP
nspice name  cafe	OFOP]PPP
nspice name  cereal	PNOPSPPP
nspice name  dish	PLOPUPPP
nspice name  drink	PKOPUPPP
nspice name  grain	PLOPUPPP
nspice name  meat	PLKPZPPP
nspice name  sauce	PKPPUPPP
nspice name  sweet	QMMPVPPP
nspice name  vegetable	PXKPMPPP
nsugar name  bread	PINPYPPP
nsugar name  cafe	PKOPVPPP
nsugar name  cereal	PMPPTPPP
nsugar name  fat	PKNPWPPP
nsugar name  fruit	PVLPNPPP
nsugar name  sauce	RLNPUPPP
nsugar name and sugar	PIPPWPPP
nsugar name and sweet	OTPPMPPP
nsugar name with fruit	PULPPPPP
nsweet name  alcohol	UKNNUPPP
nsweet name  bean	OFYPSPPP
nsweet name  cafe	KQQPTPPP
nsweet name  cereal	OMOPUPPP
nsweet name  cured	UQOLPPPP
nsweet name  fruit	NJ]PKPPP
nsweet name  nut	PH\\PLPPP
nsweet name  sauce	QJPPVPPP
nsweet name  spice	PJRPUPPP
nsweet name  sugar	PJYQLPPP
nsweet name  sweet	MGZQUOOO
nsweet name  vegetable	SLVPLPPP
nsweet name  yogurt	PGTPTPPP
nsweet name and cafe	O\\OPHPPP
nsweet name and fruit	OUNPNPPP
nsweet name and sweet	LXNOQOOO
nsweet name and vegetable	PTOPMPPP
nsweet name colon fruit	PLUPPPPP
nsweet name colon sweet	OMYPMPPP
nsweet name comma bean	PMOPUPPP
nsweet name comma bread	OJWPRPPP
nsweet name comma fruit	OJXPPPPP
nsweet name comma sugar	RIMPYPPP
nsweet name comma sweet	NHXPTPPP
nsweet name in fruit	RNQPPPPP
nsweet name in sugar	NOWPMPPP
nsweet name line sweet	OUOPOOPP
nsweet name madewith fruit	PNTPNPPP
nsweet name madewith nut	PNUPNPPP
nsweet name madewith sweet	PNTPNPPP
nsweet name stop sweet	LVOPOPPP
nsweet name with cafe	RRNPOPPP
nsweet name with fat	NXLPOPPP
nsweet name with fruit	NUNPPPPP
nsweet name with milk	PTHPUPPP
nsweet name with nut	QKUPPPPP
nsweet name with potato	OLTPPPPP
nsweet name with sauce	OVOOMPPP
nsweet name with spice	WLMPPPPP
nsweet name with sugar	MQVOOOOP
nsweet name with sweet	NTNOTOOO
nsweet part  cafe	PTGPUPPP
nsweet part  cereal	NMUPPPPP
nsweet part  cured	POJPWPPP
nsweet part  fruit	QOMPTPPP
nsweet part  grain	POUPMPPP
nsweet part  sauce	PNTPNPPP
nsweet part  spice	PPKPVPPP
nsweet part  sweet	MMUNSPPP
nsweet part and egg	PIWPPPPP
nsweet part and milk	PLVPOPPP
nsweet part and sugar	OLXPNPPP
nsweet part comma cafe	PKVPPPPP
nsweet part comma milk	PLTPPPPP
nsweet part comma sugar	PLVPOPPP
nsweet part in sugar	NMWPOPPP
nsweet part in sweet	OOVPNPPP
nsweet part with fat	OUMPOPPP
nundefined name  alcohol	QJQPUPPP
nundefined name  bean	OJNPYPPP
nundefined name  bread	OJPPWPPP
nundefined name  cafe	KCROcOOO
nundefined name  cereal	OGOP\\POP
nundefined name  cheese	OFSPYPPP
nundefined name  cured	PJTPSPPP
nundefined name  dish	OBTO^POP
nundefined name  drink	OIPPZPPP
nundefined name  egg	ODOP^PPP
nundefined name  fat	OMNPWPPP
nundefined name  fish	QFLP^PPP
nundefined name  fruit	OISPXPOP
nundefined name  grain	PGROZOOP
nundefined name  meat	PHPPZPOP
nundefined name  milk	PHPPZPPP
nundefined name  nut	OEKQaPPP
nundefined name  potato	OINQZPPP
nundefined name  powder	PKOPVPPP
nundefined name  sandwich	OISPWPOP
nundefined name  sauce	QFOP\\PPP
nundefined name  shake	OLOPVPPP
nundefined name  snack	OFSPZPOP
nundefined name  soup	PFRQWPPP
nundefined name  spice	OISPVPPP
nundefined name  sugar	OEQO[PPP
nundefined name  sweet	OERO\\POP
nundefined name  vegetable	OCRP^POP
nundefined name  yogurt	PIPPXPPP
nundefined name and drink	PKPPVPPP
nundefined name and sandwich	PRPPOPPP
nundefined name and vegetable	PKOPVPPP
nundefined name comma fruit	PKRPSPPP
nundefined name comma meat	PSTPJPPP
nundefined name in meat	ONLPWPPP
nundefined name with dish	PJWPOPPP
nundefined name with drink	PJXPMPPP
nundefined part  cured	POSPNPPP
nundefined part  dish	POXPJPPP
nundefined part  sauce	PLXOMPPP
nundefined part  soup	POJPWPPP
nundefined part comma cured	PKVPPPPP
nundefined part comma dish	PLUPPPPP
nundefined part with sugar	OLVPPPPP
nundefined undefined  bean	PUNPOOPP
nundefined undefined  bread	QUNOONPO
nundefined undefined  cereal	OUOPOOPP
nundefined undefined  cured	QTMPOOPP
nundefined undefined  dish	RXNOMNOO
nundefined undefined  drink	TPOOOOPP
nundefined undefined  egg	LXOPPOPP
nundefined undefined  fruit	PUOOOOOO
nundefined undefined  grain	OUNOOQOO
nundefined undefined  meat	QVMOONPO
nundefined undefined  milk	QTNPOOPP
nundefined undefined  sandwich	PWOONNPO
nundefined undefined  shake	LXOOONPP
nundefined undefined  snack	NWOOONPO
nundefined undefined  soup	PUOOONPP
nundefined undefined  spice	SOPPPOPP
nundefined undefined  sugar	UMOPPPPP
nundefined undefined  sweet	PVOOONOO
nundefined undefined  yogurt	IYOPPPPP
nundefined undefined colon egg	NWLPPPPP
nundefined undefined colon meat	OWKPOPPP
nundefined undefined colon sandwich	MWNPOPPP
nundefined undefined colon vegetable	MUOPPPPP
nundefined undefined comma cereal	LVOPPPPP
nundefined undefined comma dish	NUNPPPPP
nundefined undefined comma drink	MUOPPPPP
nundefined undefined comma fish	NUNPPPPP
nundefined undefined comma sandwich	LYNPNOPP
nundefined undefined in sweet	MWNPOPPP
nundefined undefined in vegetable	SMOPPPPP
nundefined undefined on dish	JWOPPPPP
nundefined undefined on sweet	TPMPPPPP
nundefined undefined stop dish	NVNPOOPP
nundefined undefined stop sandwich	OTOPOOPP
nundefined undefined stop sauce	UKPPPPPP
nundefined undefined stop sweet	MVOPOPPP
nundefined undefined with bread	OTOPOPPP
nundefined undefined with dish	RRNPOPPP
nundefined undefined with soup	MXNPOOPP
nundefined undefined with spice	VKOPPPPP
nvegetable name  alcohol	PZNPIPPP
nvegetable name  bean	PWJPPPPP
nvegetable name  bread	QPJPUPPP
nvegetable name  cafe	PYNPIPPP
nvegetable name  cured	PXJPOPPP
nvegetable name  dish	RKLPXPPP
nvegetable name  egg	PTLPPPPP
nvegetable name  fat	OVMRLPPP
nvegetable name  fruit	NWMPOPPP
nvegetable name  grain	PXKOOPOP
nvegetable name  meat	NTKPTPPP
nvegetable name  nut	PXNPKPPP
nvegetable name  potato	TMNLUPPP
nvegetable name  sandwich	NIMP\\PPP
nvegetable name  sauce	NZMPMPPP
nvegetable name  snack	UQMPNPPP
nvegetable name  soup	OMMPWPPP
nvegetable name  spice	PXNPKPPP
nvegetable name  sweet	PUHPSPPP
nvegetable name  vegetable	OONOWOOO
nvegetable name  yogurt	PXNPJPPP
nvegetable name and bread	QVNPLPPP
nvegetable name and cheese	PKNPXPPP
nvegetable name and dish	PKOPVPPP
nvegetable name and egg	PQMPRPPP
nvegetable name and meat	PUOPLPPP
nvegetable name and sauce	PWMPMPPP
nvegetable name and soup	PFPPZPPP
nvegetable name and spice	OTNSLPPP
nvegetable name and vegetable	NFKOdOOO
nvegetable name comma bean	PWMPMPPP
nvegetable name comma cheese	PUKPRPPP
nvegetable name comma dish	PMKPXPPP
nvegetable name comma drink	PUMPOPPP
nvegetable name comma fish	PULPPPPP
nvegetable name comma grain	PUMPOPPP
nvegetable name comma sauce	PQKPUPPP
nvegetable name in sauce	SOLPSPPP
nvegetable name madewith sauce	POUPMPPP
nvegetable name on bread	NMLPZPPP
nvegetable name stop sauce	PJPPVPPP
nvegetable name with bean	PSNPPPPP
nvegetable name with fat	NVKPRPPP
nvegetable name with fish	PSNPPPPP
nvegetable name with fruit	PPLPTPPP
nvegetable name with nut	PSNPPPPP
nvegetable name with sauce	OYIPPPPP
nvegetable name with vegetable	OMRPTOPP
nvegetable part  cheese	PLVPOPPP
nvegetable part  nut	PPTONPPP
nvegetable part  sauce	PLSPQPPP
nvegetable part  spice	OOVPMPPP
nvegetable part  vegetable	RKTPPPPP
nvegetable part and fat	PNSPPPPP
nvegetable part and sauce	PLVPOPPP
nvegetable part and vegetable	PNNPTPPP
nvegetable part comma vegetable	PMTPPPPP
nyogurt name  cafe	PVOPJPPP
nyogurt name  cereal	KVMSOPPP
nyogurt name  fruit	NMTPPPPP
nyogurt name  nut	OVNPNPPP
nyogurt name  yogurt	OFUPXPOP
nyogurt name and fruit	OTOPNPPP
nyogurt name with cereal	OVLPPPPP
nyogurt name with fruit	OTNPOPPP
nyogurt name with sugar	PSMPPPPP
nyogurt name with yogurt	PJTPSPPP
nyogurt part  cereal	POWPJPPP
nyogurt part  fruit	PNNPTPPP
nyogurt part  sweet	PPIPXPPP
nyogurt part and yogurt	PKUPPPPP
oalcohol name 	NH[PPPOP
oalcohol name and	MOMO\\NOO
oalcohol name comma	PNTPOPPP
oalcohol name madewith	PMTPOPPP
oalcohol name with	SGWPOPPP
oalcohol part and	PJXPNPPP
oalcohol part comma	OJXPPPPP
oalcohol part with	PIXPPPPP
obean name with	PMMPWPPP
obread name 	NIUOWOOO
obread name comma	QIWPOPPP
ocafe name 	NEXOYONO
ocafe name comma	RIVPNPPP
ocafe name madewith	PKXPNPPP
ocafe name with	O@dOPOOO
ocafe part 	MKSPUPPP
ocafe part and	PIWPRPPP
ocereal name 	PMUPRNOP
ocereal name comma	PKUPPPPP
ocereal name with	PH\\PMPPP
ocereal part 	PKNPYPPP
ocereal part and	PJVPPPPP
ocereal part comma	PG[POPPP
ocereal part line	PKVPPPPP
ocheese name 	OMQPTPPP
ocured name and	PLOPVPPP
odish name 	LBaSSNNO
odish name and	NTNOUOOO
odish name colon	NCcONOOO
odish name comma	N?cPQPPP
odish name in	MGSOZPPP
odish name madewith	PHVPRPPP
odish name stop	OHZPOPPP
odish name with	NCeOONOO
odish part 	NC[PVOOO
odish part and	O?fOOOOO
odish part colon	PKVPPPPP
odish part comma	O;kONPOO
odish part in	PE\\POPPP
odish part line	PD]POPPP
odish part on	OH[PPPPP
odish part stop	OUMPOPPP
odish part with	NH^ONPPP
odrink name 	JJ\\ORPOP
odrink name and	OLOPXPPP
odrink name comma	OKWPPPPP
odrink name madewith	PKVPOPPP
odrink name with	PE[PPPPP
odrink part 	QOLNUPPP
odrink part and	PJXPNPPP
odrink part comma	PLUPPPPP
oegg name 	OHWOTOOO
oegg name colon	PMSPPPPP
oegg name comma	NORPQPPP
oegg name madewith	PKWPOPPP
oegg name with	OLWPNPPP
oegg part 	OJUQPPPP
oegg part and	PJ\\PKPPP
oegg part comma	PHXPPPPP
oegg part in	PKWPOPPP
ofish name with	OIVPSPPP
ofish part 	PPUPLPPP
ofruit name 	THTPQPPP
ofruit name and	PJOPWPPP
ofruit name comma	PLUPOPPP
ofruit part 	PNUPMPPP
ograin name 	QITOUPOP
omeat name 	PMORTOOO
omeat name comma	NNOPUPPP
omeat name in	NNUPPPPP
onut name 	OJNPZPPP
onut name and	PNOPUPPP
oother name 	OLNPXPPP
opotato name 	OMNOXRMO
opotato name comma	PLVPOPPP
opotato name madewith	PLUPOPPP
opowder name 	OMNPWPPP
osandwich name 	LH[SQOOO
osandwich name and	OMOOXOPO
osandwich name colon	SKUPNPPP
osandwich name comma	SA\\PQPPP
osandwich name in	NLQPVPPP
osandwich name madewith	PIYPNPPP
osandwich name on	NIXPQPPP
osandwich name with	P@ePMPPP
osandwich part 	NJQNYPPP
osandwich part and	PGYPQPPP
osandwich part comma	OI[PNPPP
osandwich part in	OG\\PNPPP
osandwich part line	PKVPPPPP
osandwich part on	NF\`PMPPP
osandwich part with	PHZPOPPP
osauce name and	PNOPTPPP
osauce name comma	PKOPWPPP
oshake name 	OKVPRPOP
oshake name and	TKOPSPPP
oshake name colon	PONPSPPP
oshake name madewith	PNVPMPPP
oshake name with	PGZPOPPP
oshake part 	PMTPPPPP
oshake part comma	PJWPPPPP
osnack name 	PIVOVOOO
osnack name in	PLUPPPPP
osnack name with	PUOPMOPP
osoup name 	MK[SMOOO
osoup name colon	PJWPPPPP
osoup name comma	RMVPLPPP
osoup name stop	PKVPOPPP
osoup name with	OD\`PNPPP
osoup part 	PJQOVPPP
osoup part comma	OKWPOPPP
osoup part in	RLUPMPPP
osweet name 	NHWOXNOO
osweet name and	MUNOSOOO
osweet name colon	PHYPOPPP
osweet name comma	OC]PRPPP
osweet name madewith	PKYPMPPP
osweet name with	OJXOROOO
osweet part 	PJUOSPPP
osweet part and	OLTPQPPP
osweet part comma	PGZPOPPP
osweet part in	LQVPNPPP
osweet part with	NMUPPPPP
ovegetable name 	LH]OSNOO
ovegetable name and	PJOPWPPP
ovegetable name comma	OLQPUPPP
ovegetable name madewith	SMSPNPPP
ovegetable name with	OLUPROPP
ovegetable part 	OKTOTPPP
ovegetable part and	PMTPPPPP
ovegetable part comma	PHYPPPPP
oyogurt name 	MOSPUPNP
oyogurt name with	PHVPSPPP
oyogurt part and	PMTPPPPP`;
