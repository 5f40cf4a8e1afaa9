// Written by core/scripts/meals/train.js.
export const VOTES = `A#0,0005	YNOOMOOO
A#0.002	ZNNOMOOO
A#0.003	ZMOONOOO
A#0.004	XMPPMOPP
A#0.03	XMOPOOOP
A#0.04	XLOPOOPP
A#0/001/2	NNOPNURO
A#0/001/4	MNOPRRSO
A#0/002	WNPPNNOP
A#0000	UQOPMOOO
A#01	RMNNNURO
A#01size	MMOOMWTO
A#02	SMNNOTRO
A#02size	NMOONUTO
A#03	TNNNPSQO
A#03size	PLOPOVRP
A#04	UNONPPQN
A#exactg	NMNNNTUQ
A#exactkg	VOPPOMPO
A#exactmg	XPPPPKMP
A#exactml	MONONXRO
A#exactoz	LNOONVUN
A#unitbasket	TPPPPMLS
A#unitblock	UOOPONPO
A#unitbox	OOPPPPUN
A#unitcup	QQOOORQO
A#unitfinger	NURPRKNP
A#unitglass	POPPOTOO
A#unithandful	OPPPPNVN
A#unitladle	PPPPPMVN
A#unitplate	NOPPPNSS
A#unitpot	TTPPPJNQ
A#unitpump	OSUPONLO
A#unitscoop	OOOPPWPM
A#unitshot	ORWPOPIO
A#unitslice	POOOOSQP
A#unitsquare	ONPPPSTM
A#unittablespoon	ONOOOUSO
A#w0half	QOONPRSN
A#w0quarter	UOOPOORN
A#w0shared	KOOONTH^
A#w0split	KNRPNTJY
A#w0three	RROPPLTM
A#w0two	NOPPPPTP
A#w1	TMNNNTQO
A#w1size	MNNOMWTO
A#w2a	OMOONWQO
A#w2few	OOPPNUPP
A#w2size	MNOONVSO
A#w3	QNNNPURO
A#w5	QMOOOVOO
A#x1	OMOPNSVP
A#x2	MNOOMOWR
A#x3	OOOPMPVP
A1%	NSKPTPPP
A10%	PNTPNPPP
A196	PLNTSPPP
A2%	NROPSPPP
A20%	UNOPNPPP
A3%	UNOPMPPP
A30%	RMTPMPPP
A4.5%	UPMPNPPP
A5	VKOPPPPP
Aa	UMNNOUPN
Aaam	SJOPTPPP
Aabout	VNOPNPPP
Aabsolute	SPPPMPPP
Aacross	TPPPMPPP
Aactual	ULPPPPPP
Aaexactoz	MNOOOXOO
Aafter	TTOPJPPP
Aafternoon	WINPRPPP
Aagain	TPOPMPPP
Aaged	KUNPSPPP
Aagedashi	PTLPPPPP
Aaioli	PVKPOPPP
Aair	JXQPNPPP
Aaka	YONPKPPP
Aalcohol	LSOSPPPP
Aambra	OOTPNPPP
Aamerican	RLUPNPPP
Aamericano	NVOPNPPP
Aamul	IYOPOPPP
Aamy	VNOPOPPP
Aanchovy	NROSNPPP
Aanimal	KSRPPPPP
Aanko	PNUPMPPP
Aanna	UQNPLPPP
Aany	OONNWPPP
Aappa	TNNPPPPP
Aapplesauce	OVKPOPPP
Aaround	WOOPKPPP
Aas	WOOPLPPP
Aasian	MTOPQPPP
Aasize	QLOONWQO
Aasparagus	NYNPLPPP
Aat	XNRPHPPP
Aate	[LMPLPPP
Aatta	PLVPOPPP
Aaunitbit	WOOPPMMP
Aaunitbite	MOPPPSRO
Aaunitbowl	NOOOOPSR
Aaunitcup	NOOOOSQQ
Aaunitfootlong	NWPPPLPP
Aaunithandful	MOOOORUO
Aaunitpacket	OPPPPUMP
Aaunitpinch	TPPPPLPP
Aaunitportion	RPPPPLSP
Aaunitside	YPPPPJNP
Aaunitspoonful	NPPPPSOP
Aaunitstick	VPPPPMNO
Aaunitteaspoon	MPPPPUOP
Aaussy	UPLPOPPP
Aayran	PWLPMPPP
Ab	XJNPPPPP
Ababybel	PTOPMPPP
Aback	VMQONPOP
Abadam	PNNPTPPP
Abag	QNOPMURO
Abagel	PRJOVOOP
Abagged	LWOPOPPP
Abak	NMNPWPPP
Abake	ONNOXPPP
Abakery	UNKPRPPP
Abakewell	POUPLPPP
Abaklava	MUMPPPPP
Abaladi	LUPPOPPP
Aball	POOPTQNP
Abalsamic	PUPPLPPP
Abamboo	PRRPMPPP
Abangkit	MOOPUPPP
Abao	PRKPSPPP
Abar	SSNPVLKO
Abara	OMWPNPPP
Abarista	IOYPOPPP
Abase	TOMPQPPP
Abased	MOOPUPPP
Abasically	VONPMPPP
Abatata	PMTPOPPP
Abath	UOMPOPPP
Abatter	WMMPOPPP
Abattered	MNSPRPPP
Abeansprout	ORTPKPPP
Abechamel	PNUPMPPP
Abed	YOOPONMO
Abeef	NMSOTPPP
Abeefy	LTPPQPPP
Abeen	IOUPSPPP
Abefore	XOOPJPPP
Abegedil	PUNPMPPP
Abelgian	KRSPPPPP
Abenedict	ULOPQPPP
Abernaise	NVNQLPPP
Abesan	VIRPOPPP
Abeside	VPOPLPPP
Abetween	YPOPHPPP
Abfast	UKPPPPPP
Abhaat	PSRPKPPP
Abhutta	LUPPPPPP
Abig	TMOOQKTP
Abiscoff	KURPOPPP
Abiscotti	MUOPNPPP
Abit	UOOQPPMO
Abitter	RHVPQPPP
Ablack	LTTPNOOO
Ablackcurrant	PKPPUPPP
Ablanched	NTQPMPPP
Ablanket	QKMOYPOP
Ablitzed	UPOPLPPP
Ablood	QJSOSPPP
Abluberry	OWLPNPPP
Ablueberry	QSQPLPPP
Aboat	WMNPNPPP
Abob	LSPPRPPP
Abodega	KUPPPPPP
Aboiled	OTSPLPPP
Abone	DTURRPPP
Aboondi	OVKPPPPP
Aboost	KVOPPPPP
Aboston	PMUPOPPP
Abowl	OLMNVRQP
Abox	RPOPTOMO
Abrain	WLOPOPPP
Abrand	KSPPSPPP
Abreadstick	OVOPMPPP
Abreast	MMTPSPPP
Abrew	PKPPUPPP
Abrewed	WNMPOPPP
Abright	WNOOOOPO
Abrine	MOVPNPPP
Abrioch	NMSPSPPP
Abrisket	PPVPKPPP
Abroccolini	PUMPNPPP
Abroken	KSVPMPPP
Abroth	OMPRSPPP
Abrunch	VLPPNPPP
Abry	UMPPOPPP
Abubbling	SPOPOPPP
Abuffalo	MOVPOPPP
Abuilt	UPOPLPPP
Abulgogi	NSTPKPPP
Abun	OKRSRPPP
Abundle	UMOPPPPP
Aburnt	TOOPOPPP
Aburrito	RMOPSPPP
Abutatama	LQTPOPPP
Abuttered	LWPPNPPP
Abuttermilk	KWRPMPPP
Abuttery	VJPPPPPP
Aby	UMOPOPPP
Acab	XKNPPPPP
Acacao	PLUPPPPP
Acacik	NVOPMPPP
Acaffeine	VMOOPPPP
Acake	RPJOUPPP
Acalcium	QOJPVPPP
Acalve	UMOPPPPP
Acame	TPOPNPPP
Acamel	KUPPPPPP
Acampari	PSRPLPPP
Acandy	VJOPQPPP
Acanned	LTSPNPPP
Acappuccino	LTTPMPPP
Acaramel	PLSRPPPP
Acaramelised	TKPPRPPP
Acarnita	PNUPNPPP
Acashew	MMWPOPPP
Acasserole	LMPPXPPP
Acelestial	KUPPPPPP
Achaa	MUMPQPPP
Achamoy	MUPPNPPP
Achana	NPUPOPPP
Acharsiu	OSSPKPPP
Achawanmushi	PWLPNPPP
Achee	PPMPTPPP
Acheese	OPMQVOOO
Acheesy	RMRPPPPP
Achef	UONPOPPP
Acheong	OOLPVPPP
Acheshire	SMOPPPPP
Achestnut	KTRPPPPP
Achewy	SJSPQPPP
Achilled	VKQPNPPP
Achimichurri	PTNPNPPP
Achipotle	NNVOQOOO
Achippy	KUPPPPPP
Achive	OLQPTPPP
Achocolate	NNSPRPPP
Achoi	NVMPPPPP
Achojang	IRUPPPPP
Achundo	LVOPOPPP
Achunk	TOOPSNMP
Achunky	SLTPMPPP
Acilantro	LNPTTPPP
Acitron	ONUPOPPP
Aclassic	UJPPRPPP
Acleaned	OOUPMPPP
Aclementine	SQMPNPPP
Aclotted	PWOPLPPP
Acloud	VKPPPPPP
Aclove	MPXPMOPP
Aclub	JSPPTPPP
Acoated	TOIPUPPP
Acoating	MPMPWPPP
Acob	SKNPTPPP
Acobra	LUPPPPPP
Acoco	VPJPQPPP
Acocoa	SKUPMPPP
Acola	NLWPPPPP
Acold	UOOOPOOO
Acoleslaw	OVOPMPPP
Acombo	FSOPXPPP
Acomfort	VONPNPPP
Acompose	LTPPPPPP
Acon	VPOPLPPP
Acongee	PMOOVPPP
Aconsomme	NXNPMPPP
Acook	JSOPTPPP
Acooking	MNQPUPPP
Acooky	TOLOSPPP
Acool	ZLMPOOPP
Acoolpi	MTPPPPPP
Acored	KOVPPPPP
Acornbread	PUQPJPPP
Acorner	WPPPNMNP
Acornmeal	LRRPQPPP
Acortado	LSNPSPPP
Acourgetti	PUMPNPPP
Acouscous	NXOPMPPP
Acox	KRSPPPPP
Acrab	RMNOUPPP
Acrabby	TLPPPPPP
Acracked	YNNPKPPP
Acrackling	WMNPOPPP
Acranberry	ROSPLPPP
Acrazy	MRUPNPPP
Acreamed	NTOPOPPP
Acreaming	LOTPPPPP
Acreamy	SKQPQPPP
Acreme	OLQPVPPP
Acrepe	KQSOSPPP
Acrinkle	NVNPOPPP
Acrisp	TQOOPOOO
Acrispy	NLQRTPPP
Acrumb	OOPNUPPP
Acrumbled	SOSPLPPP
Acrunch	OMNPVPPP
Acrust	NNOTRPOO
Acrusty	TPMPOPPP
Acu	LTPPPPPP
Acubed	OPUPLPPP
Acup	MRNOTQOP
Acurtido	LWOPOPPP
Acut	KQTPPPPP
Acutting	VNOPNPPP
Ad	XLNPOPPP
Adabba	XIOPPPPP
Adai	VOOPLPPP
Adairy	OOLPUPPP
Adal	PUOPMPPP
Adanish	TLMPTPPP
Adanmuji	NUOPNPPP
Adarjeeling	LVPPOPPP
Adashi	LOVPPPPP
Adauphinoise	PUMPNPPP
Adeep	UIPPRPPP
Ademi	PKSPRPPP
Adense	VKPPPPPP
Adeseeded	MOWPNPPP
Adiced	LRUPMPPP
Adidnt	]KMOMPPP
Adiluted	TPQPKPPP
Adip	UKMPTPPP
Adog	LOPPVPPP
Adoner	PRKPSPPP
Adonne	UMOPOPPP
Adosa	KSMPTPPP
Adr	TOMPPPPP
Adragon	MVPPMPPP
Adrained	LOZPLPPP
Adrank	VMPPNPPP
Adrawn	KVPPPPPP
Adressed	YQKPMPPP
Adressing	PKPOVPPP
Adried	KSUOPOOO
Adrink	INPPYPPP
Adripping	VOPPKPPP
Adrop	POOPUNNP
Adrumstick	OJSPTPPP
Adry	MQVONOOP
Aduck	RMNQSPPP
Adulce	ONTPPPPP
Adumpling	OOKRUPPP
Aduring	UPOPMPPP
Adusted	VPNPMPPP
Ae	WOLOOPOP
Aea	TLPPPPPP
Aeach	WNNPNPPP
Aedamame	NYJPOPPP
Aedition	JPPPVPPP
Aeel	KPWPOPPP
Aeggnog	IWPPPPPP
Aeggplant	ONVONPPP
Aelevense	TLPPPPPP
Aempanada	OVNPMPPP
Aenchilada	RMMPTPPP
Aenergy	MMNOOQUT
Aenrobed	XMOPLPPP
Aeomuk	PUOPLPPP
Aeverything	HSSPSPPP
Aextra	\\LKOPOOO
Aezme	NUOPOPPP
Afage	PKTPQPPP
Afarm	KSPPRPPP
Afarmer	JRTPPPPP
Afastfood	PRJPTPPP
Afat	QLMSUPPP
Afeather	SMPPPPPP
Afigure	YOONQMNN
Afillet	MPTPTOMP
Afilling	WNNOOOOO
Afilo	MNVPOPPP
Afinely	LQUPNPPP
Afinished	UNPPMPPP
Afirst	XMOPLPPP
Afish	TQMOPPPP
Afishbowl	UMNPPPPP
Afishcake	MNVPOPPP
Afizzy	TKRPPPPP
Aflake	PONPTPPP
Aflaked	PUMPNPPP
Aflaky	WJQPOPPP
Aflan	MTLPSPPP
Aflavored	SOGPYPPP
Aflour	OJTPTPPP
Afluffy	XJPPPPPP
Afolded	VPOPLPPP
Afor	YMOPMPPP
Afortune	KXPPNPPP
Afragrant	VKPPPPPP
Afrappuccino	NKNPXPPP
Afree	XHOPRPPP
Afreshly	TPOPMPPP
Afriday	VMPPMPPP
Afriend	VNOPNPPP
Afrijole	JPVPPPPP
Afrite	OVMPNPPP
Afrittata	MOOPUPPP
Afritter	NPLPWPPP
Afrm	VONPNPPP
Afrom	TNQPOPPP
Afrosted	NSQPOPPP
Afrothy	WIPPPPPP
Afrozen	MSPOROPP
Afruit	SMMOUPPP
Afudgy	TMPPPPPP
Afukujinzuke	KVOPPPPP
Agalbi	URJPPPPP
Aganach	LPPPTPPP
Agao	KPVPPPPP
Agaram	WMPPLPPP
Agarden	LUOPQPPP
Agarlicky	TMPPPPPP
Agate	VLOPOPPP
Agenmai	PUOPLPPP
Agenmaicha	PUMPOPPP
Ageorgia	UONPNPPP
Ageotjeori	PTMPPPPP
Aghee	OUQPLPPP
Agim	PVMPMPPP
Agingerbread	IVPPQPPP
Aginkgo	OMTPPPPP
Agirl	SLOPRPPP
Agizzard	MRUPLPPP
Aglenfiddich	KUPPPPPP
Aglutenfree	NRLPTPPP
Ago	SLOPTPPP
Agochujang	PMUPOPPP
Agoddess	OPMPTPPP
Agoing	UOOPNPPP
Agoji	POVPLPPP
Agolden	ULQQNPPP
Agomen	LURPNPPP
Agooey	UKPPPPPP
Agoreng	NNNPVPPP
Agot	VNOPOPPP
Agraham	RJRPSPPP
Agrand	JUPPQPPP
Agrande	MOOPMTTP
Agrated	LSUPNPPP
Agravy	SOLPRPPP
Agraze	LTPPPPPP
Agremolata	MUOPPPPP
Agrilled	LVSONOOO
Aguava	MONPWPPP
Agujju	LTPPPPPP
Agula	OLSPSPPP
Ahad	ZMOPLPPP
Ahair	UMPPOPPP
Ahalf	SJOPUPPP
Ahalfsugar	KNZPMPPP
Ahalved	OPVPLPPP
Ahamburg	TNKPSPPP
Ahandful	MOPPKXSP
Ahangover	VPMPLPPP
Ahannah	TLOPPPPP
Aharmless	MTPPPPPP
Ahas	VONPNPPP
Ahashbrown	RWKNOPPP
Ahawthorn	PLTPPPPP
Ahazelnut	ORTPLPPP
Ahead	POOPWNNP
Aheaped	XPPPLPMP
Ahearty	QLSPPPPP
Aher	XKOPNPPP
Aherb	SJQPRPPP
Aherby	UKPPPPPP
Aherring	MXOPMPPP
Ahijiki	PUOPKPPP
Ahint	PWPPNLPP
Ahis	XIPPOPPP
Ahiyayakko	NWNPNPPP
Ahl	NTOPPPPP
Ahoesik	TLPPPPPP
Ahoisin	POUPMPPP
Ahokkaido	LSPPQPPP
Ahold	UPNPNPPP
Ahollandaise	MQTOOPPP
Ahome	QVOPKPPP
Ahomemade	VNLPQPPP
Ahong	MUPPOPPP
Ahorseback	MPPPTPPP
Ahorseradish	NWPPMPPP
Ahotdog	NPPOSPPP
Ahulled	OOVPLPPP
Ahum	MNSSOPPP
Ahummus	MUOPPPPP
Ai	XNOONOOO
Aice	SLOPSPPP
Aiced	LRPSQOOO
Aie	VNOPMPPP
Aimli	TLPPPPPP
Ainc	UOOPMPPP
Aincl	VOOPMPPP
Aincluded	UPPPKPPP
Aindian	VNLPPPPP
Aindividual	LPOPUPPP
Aingredient	VOLPOPPP
Ainnocent	LTTPMPPP
Ainside	UTNPJPPP
Ainstant	MSNPSPPP
Aintestine	NPWQKPPP
Ait	WONONPOP
Aitalian	NQMPUPPP
Aits	XONPMPPP
Aitsu	LTPPPPPP
Ajacket	OLNPWPPP
Ajalapeno	MLQTQPPP
Ajalebi	NVPPMPPP
Ajan	SONPPPPP
Ajangjorim	PWJPPPPP
Ajapanese	SSKPOPPP
Ajelly	OOPPUPPP
Ajeonju	LPTPPPPP
Ajerseymike	ULOPPPPP
Ajess	UMOPOPPP
Ajo	XLNPOPPP
Ajuice	TLLQUPPP
Ajuicy	YINPPPPP
Ajumbo	QSRPQJOP
Ajumeokbap	PTPPLPPP
Ajust	XNNONPPP
Akadala	PUPPKPPP
Akala	PPVPKPPP
Akale	SPRPLPPP
Akangkong	PUOPKPPP
Akanten	MMWPOPPP
Akaofu	KVPPPPPP
Akaraage	OUMPNPPP
Akarak	ULPPPPPP
Akari	LVPPNPPP
Akat	XNLPOPPP
Akaya	PQTPLPPP
Akena	SMPPPPPP
Akenduri	UNOPNPPP
Akernel	MNSPSPPP
Akeropok	OTMPPPPP
Akesar	QLXPJPPP
Akey	OOTPNPPP
Akhichdi	PLOPUPPP
Akinako	OUPPMPPP
Akingfish	MOVPNPPP
Akinpira	PUNPMPPP
Akoala	LTPPPPPP
Akofta	OMTPPPPP
Akokum	MSUPLPPP
Akonbini	LVOPOPPP
Akopi	PUOPMPPP
Akorean	NYMPMPPP
Akraut	NLYPNPPP
Akuah	PUMPNPPP
Al	VNOPKPSO
Alabneh	PUKPPPPP
Alager	NNTPPPPP
Alap	QLSPPPPP
Alard	JSSQOPPP
Alarge	KSPPLPSS
Alatte	PTKOTPOP
Alavender	TMOPQPPP
Alavosh	OWMPMPPP
Alayer	ZOLPLPPP
Alayered	YPMPLPPP
Alayover	TLPPPPPP
Aleaf	QTRPPMMO
Aleather	UPOPMPPP
Aleft	VOOPMPPP
Aleftover	^IJPOPPP
Alemuni	VLNPPPPP
Alepinja	LQSPPPPP
Aless	KPYPLPPP
Alevel	TOUPPLMP
Alife	VLOPPPPP
Alightly	JQSPRPPP
Alimau	PSMPPPPP
Aline	VNOPNPPP
Alingonberry	NVOPMPPP
Alittle	WNPPNNOP
Aloaf	OPPPUNNP
Alol	SPPPMPPP
Alondi	LVPPOPPP
Along	JRUPPPPP
Alotus	QNUPLPPP
Alou	PPMPSPPP
Alouisa	KUPPPPPP
Alow	VLPPPPPP
Alowsalt	NQJPXPPP
Alowsugar	MPRPRPPP
Alox	QTONNPPP
Alunch	VLOPQOPP
Alurpak	NVOOOPOO
Aluscious	TLPPPPPP
Alychee	PQUPKPPP
Am	YONPKPPP
Amackerel	PQSPLPPP
Amade	TMRPNPPP
Amadeleine	VKOPPPPP
Amakan	ULPPPPPP
Amalantou	PTOPMPPP
Amanner	KUPPPPPP
Amaple	PNSOQPPP
Amarch	LPPPTPPP
Amargarine	PKMPXPPP
Amargherita	NLSPSPPP
Amarigold	JVPPPPPP
Amarinade	NNMPWPPP
Amarinara	OTMPPPPP
Amarinated	UOMPOPPP
Amarmalade	MWPPMPPP
Amarmite	OVOPLPPP
Amarshmallow	MSSRLPPP
Amartini	ONNPUPPP
Amasala	MNQPUPPP
Amash	NUNPPPPP
Amashed	TRQPKPPP
Amasin	PONPTPPP
Amata	OTQPMPPP
Amatcha	OJXPOPPP
Amate	KPPPVPPP
Amattha	PTLPPPPP
Amatzo	ONUPNPPP
Amcdonald	OOOPTPPP
Ame	ULPPPPPP
Ameal	OMOPVPPP
Ameat	NPNOXOOO
Ameatball	QKQPUPPP
Amedium	MQSPKRRO
Amei	WNMPNPPP
Amelting	WLPPNPPP
Amenma	NNVPNPPP
Amerah	PPMPTPPP
Amexican	LVKPTPPP
Amicrowave	KUQPPPPP
Amicrowaved	UNOPNPPP
Amild	KOWPNPPP
Amilo	OTPPNPPP
Amince	SMPNRPPP
Aminced	LPVOPOOP
Amini	KUTOLOSO
Aminus	ZONPKPPP
Aminute	KUOPRPPP
Amisir	NQUPLPPP
Amix	NMNPWPPP
Amixed	ULOPQPPP
Amon	TLPPPPPP
Amoong	OQUPLPPP
Amore	SLTPOPPP
Amoriawase	KOOPWPPP
Amountain	POLPUPPP
Amozzarella	NOTOPPPP
Amr	UKPPPPPP
Amrs	WKOPPPPP
Amrt	RPOPPPPP
Amuesli	MRQPQPPP
Amuffin	SMMPTPPP
Amugful	ULPPPPPP
Amultigrain	MPUOPOOO
Amum	UMPPOPPP
Amunchy	TLPPPPPP
Amuscat	LSUPMPPP
Amutton	RIXPMPPP
Amy	XLQONOOO
Amyoga	NUPPMPPP
Anana	JUSPNPPP
Anapa	PLVPNPPP
Anasi	NWNPNPPP
Anatto	MVOPNPPP
Anduja	PKQPTPPP
Anear	VOOPMPPP
Aneck	LONPWPPP
Anectarine	PTMPNPPP
Aneep	OWNPLPPP
Anegi	LPUPOPPP
Anest	ZJNPOPPP
Anewton	UONPOPPP
Anibble	VNPPOMPO
Anip	UKPPPPPP
Ano	WPNNRONN
Anon	PPMPUPPP
Anondairy	NOKPYPPP
Anonfat	LWQOOOOO
Anoryangjin	VPLPNPPP
Anos	UMNPQPPP
Anothing	YOMPLPPP
Ant	UPLPOPPP
Anut	THNOWPPP
Anutella	MUQPNPPP
Anutty	VKOPPPPP
Aoat	NQTORNOO
Aoatcake	OTMPPPPP
Aoaxaca	OMUPPPPP
Aoct	SNPPOPPP
Aoff	UOOPNPPP
Aoffal	POUPLPPP
Aoffice	WKOPOPPP
Aoil	PKPQUPOP
Aorchard	WLOPOPPP
Aorder	XOOPOKNQ
Aoroshi	POMPTPPP
Aorzo	OOMPUPPP
Aother	LPOPUPPP
Aout	XNNPMPPP
Aoutside	WOMPMPPP
Aover	SQSPJPPP
Aovernight	UMMPRPPP
Ap	VLOPPPPP
Apagi	ULPPPPPP
Apan	HVQPRPPP
Apandan	NOVPMPPP
Apanko	NMWPOPPP
Apapad	OXPPIPPP
Apapadum	PNTPNPPP
Apapaya	LUPPOPPP
Apari	UOMPOPPP
Aparmesan	OWNONPPP
Aparsley	NSSPMPPP
Apart	KSQPQPPP
Apasta	RNPOSPPP
Apaste	NOMPWPPP
Apastel	TMOPPPPP
Apastry	ONOOVPPP
Apatty	SNKPTPPP
Apayday	YLNPOPPP
Apecan	OUMPNPPP
Apeel	EPVRTPPP
Apeeled	MOXPMPPP
Apepper	VMNOQOOO
Aperfectly	ULPPPPPP
Aperilla	NRTPMPPP
Aperinaise	MTQPMPPP
Apetit	PVOPKPPP
Aphulka	MWNOPPPP
Apickled	LPUPPPPP
Apie	SLMOUPPP
Apig	KTSQMPPP
Apigeon	OONPTPPP
Apillowy	WJOPOPPP
Apiping	TNOPPPPP
Apistachio	NRTPLPPP
Apizza	UJOPSPPP
Aplain	NVROLOOP
Aplant	OOMOWOOO
Aplate	PPOPTNNR
Apms	UKPPPPPP
Apod	MKSPUPPP
Apoint	WKPPPPPP
Apok	POKPWPPP
Apoke	JSRPSPPP
Apolenta	NWNPMPPP
Apomegranate	OTQPLPPP
Apool	WKOPPPPP
Apopcorn	KVPPPPPP
Apopper	OUOPNPPP
Apork	NNROTOPP
Aport	TNOPPPPP
Aportion	LOPPPQTP
Apotato	RMTNROOO
Apouch	OOPPURLP
Apowder	LMPPZPOP
Aprepared	KRRPQPPP
Aprof	TLPPPPPP
Apromite	PUNPMPPP
Aprosciutto	OSSPLPPP
Aprotein	SOLOVOOO
Aprovolone	OKUPQPPP
Apu	NUOPNPPP
Apuerto	NPNPUPPP
Apuff	OKSPTPPP
Apunch	LWOPNPPP
Apuree	NOMPVPPP
Aquad	LPTPQPPP
Aquail	PLUPNPPP
Aquartered	OPUPLPPP
Aquartersugar	MOXPLPPP
Aquest	MTPPPPPP
Arabe	OPNPTPPP
Aragu	PKPPUPPP
Aramekin	UKPPPPPP
Aramen	TIRPRPPP
Arare	MOVPOPPP
Arasam	PPUPKPPP
Arasher	XIPPPPPP
Aratatouille	LXNPOPPP
Arated	VLOPOPPP
Arather	UPPPLPPP
Araw	LSUPMOPP
Areading	TMPPOPPP
Aready	ITRPQPPP
Areally	ULNPPPPP
Ared	NLVPROOO
Areduced	TPPPLPPP
Areese	VMMPPPPP
Arefried	NUNPOPPP
Aregular	MQVPJNSP
Aremoved	LPPPUPPP
Arestaurant	VOJPRPPP
Arhubarb	LVRPMPPP
Arib	RKUOOPPP
Aribbon	QMMPTPPP
Arigatoni	PLOPVPPP
Aring	PPPPUNNP
Arinsed	MPYPLPPP
Aripe	UKPPQPPP
Arisotto	KSOPTPPP
Arm	UPMPNPPP
Arokeby	LTPPPPPP
Aroll	WJNPSPPP
Arolled	ZLMPOPPP
Aromaine	XJRPMPPP
Aroot	LSQPQPPP
Arose	PLVPNPPP
Aroughly	OOUPMPPP
Aroux	LPUPPPPP
Aruby	VMOPNPPP
Arump	LNVPPPPP
Arutabaga	ORTPMPPP
As	VMPPNPPP
Asabja	OMUPPPPP
Asaffola	LTPPPPPP
Asaffron	VNNPNPPP
Asago	MPURLPPP
Asahur	UKPPPPPP
Asalad	ORLOVPPP
Asalmon	OLWOPOPP
Asalted	MNUOTOOO
Asaltine	OVMPOPPP
Asambal	OTRPKPPP
Asambar	OVMPPPPP
Asan	UMMPQPPP
Asandwich	QPLOUPPP
Asangria	NSOPPPPP
Asatsuma	OVMPOPPP
Asauce	RLLPWPPP
Asauerkraut	KYPPMPPP
Asausage	QITPTPPP
Asauteed	PXKPNPPP
Asavory	SMPPPPPP
Asaw	VLPPPPPP
Ascallion	OLUPQPPP
Aschmear	TLPPPPPP
Aschooner	OOPPMUPP
Ascoop	MNQPORTO
Ascooped	QQTPKPPP
Ascroll	KUPPPPPP
Aseared	KTPPQPPP
Aseasoning	NNOOVPPP
Asecond	RMPPRPPP
Aseed	UHKPYPPP
Aseedless	LRQPQPPP
Asemi	MOUPOPPP
Aseparately	WPNPLPPP
Aserved	UOOPMPPP
Aserving	ONPPPUOP
Aset	QMNPUPPP
Ashady	UKPPPPPP
Ashank	OONPTPPP
Ashaved	NQTPMPPP
Asheet	MSOPSOPP
Ashell	FPSTSPPP
Ashelled	LRWPLPPP
Asherry	UMOPPPPP
Ashihlin	UOPPLPPP
Ashio	OSSPKPPP
Ashort	XKMPPPPP
Ashot	QPOPVNMP
Ashredded	MTVPLOPP
Aside	UQOOOONP
Asilky	XIPPPPPP
Asimmered	\\OMPHPPP
Asimple	WLMPPPPP
Asixinch	NQOPMNYO
Asizzling	TLPPPPPP
Askewer	WOPPKPPP
Askin	EORSWPPP
Askinless	KOJ]PPPP
Askipped	YNMPMPPP
Asleigh	MPPPTPPP
Aslice	JMOPTSTO
Aslimfast	PPMPTPPP
Aslow	STNPLPPP
Asmall	OROOJQSS
Asmashed	NWPPKPPP
Asmith	LTPPPPPP
Asmoked	MRSPPPPP
Asmoky	TJSPPPPP
Asmoothy	MQOPTPPP
Asnap	TKQPPPPP
Asoaked	TOTPJPPP
Asoda	QMSOPPPP
Asofrito	NNVPNPPP
Asome	XMNPNPPP
Asomeone	UOOPMPPP
Asoup	SLOQSPPP
Asouth	KUPPPPPP
Aspice	TLPPPPPP
Aspiced	VIRPPPPP
Aspicy	MPSQPPPP
Aspider	MSPPPPPP
Asplash	PPOPJXPP
Asponge	PMVPNPPP
Aspray	UMOPPPPP
Aspread	JPRPUPPP
Asquash	RLNPTPPP
Asqueezed	TOPPMPPP
Asriracha	PVPPJPPP
Ast	TMNPQPPP
Astale	KPVPPPPP
Astarch	PMOPUPPP
Asteamed	MTTOMOOP
Asteaming	WJPPPPPP
Asteeped	WPMPMPPP
Astew	QLNPUPPP
Astewed	LVMPSPPP
Astick	TOPPRPLP
Astill	\\MKPLPPP
Astir	VPNPLPPP
Astock	SKOPSPPP
Astomach	UOPPMPPP
Astoned	OPVPLPPP
Astore	URNOONOO
Astrawberry	MOUPPPPP
Astreaky	PNTPNPPP
Astring	MSMPTPPP
Astrip	SOMPTPNO
Astroopwafel	IYPPOPPP
Astyle	MOOPVPPP
Asu	LWNPPPPP
Asub	QJSPRPPP
Asubmarine	NPMPUPPP
Asugarfree	HSPTPPPP
Asummer	PUQPJPPP
Asun	VLRPNPPP
Asunday	VLOPOPPP
Asuper	JVRPOPPP
Asupper	VNPPLPPP
Asweet	RRTOMNOO
Asweetened	SPIPVPPP
Asyrup	RPJPUPPP
At	VKNPQPPP
Atabbouleh	NVOPNPPP
Atablespoon	MPOPMUSP
Atabouli	PSRPLPPP
Ataco	ROLPTPPP
Atajin	OWMPMPPP
Atall	LOOPMTVO
Atallboy	VMOPNPPP
Atangy	WJOPPPPP
Atapa	TLMPSPPP
Atart	RMOPSPPP
Atarte	NNUPOPPP
Ataste	PKPPUPPP
Atawa	JSPPTPPP
Atea	TPMOQPPP
Ateh	OUOPNPPP
Atempeh	OLVPOPPP
Atemperature	LPPPTPPP
Atempura	QISPSPPP
Atender	WMNPPOPP
Atenderstem	PTMPOPPP
Atequila	PPTPMPPP
Athat	UOQPMPPP
Athick	QTTOQJNO
Athickened	VPOPLPPP
Athigh	JPVORPPP
Athin	QSTOSJMO
Atho	UOPPMPPP
Athum	PTOPMPPP
Ating	LUOPPPPP
Atiny	TQNPMPPP
Ato	WOMPMPPP
Atoast	OTLOSOOO
Atoasted	JRWPMPPP
Atoasty	UJOPSPPP
Atoday	UOPPMPPP
Atoffee	QLWPMPPP
Atofu	PMROSOPP
Atomyam	PLVPNPPP
Atonic	QKQPUPPP
Atonight	UOPPMPPP
Atoo	VOOPMPPP
Atook	VLPPOPPP
Atop	MONPVPPP
Atopping	FPQSVPPP
Atortilla	OKTPRPPP
Atouch	UPPPQLOP
Atraderjo	NUPPPOPP
Atrip	LTPPPPPP
Atriple	ISRPRPPP
Atteok	OOUPMPPP
Atteokbokki	PSLPQPPP
Atube	WPPPLPNP
Atully	KVPPPPPP
Atulsi	ONRPQPPP
Aturf	MPPPTPPP
Aturkish	LQOPUPPP
Aturmeric	QMUPLPPP
Atwice	KVPPOPPP
Atwining	LTPPPPPP
Atype	JPOPWPPP
Atzatziki	OSQPMPPP
Auh	VONPOPPP
Aula	VKPPPPPP
Aum	VMNPOPPP
Aume	OPUPLPPP
Auncooked	KPXPMPPP
Aunder	WOOPKPPP
Aunsweetened	KSTQMPPP
Aup	NONPVPPP
Aupper	LTPPPPPP
Ausual	WONPMPPP
Avanilla	LQTOROOP
Avegan	ISRPSOPP
Avegemite	ORQPNPPP
Avegetable	NNROTOPP
Avegetarian	MTNPQPPP
Avelvety	TMPPPPPP
Avenison	JSSPPPPP
Aventi	NNPPMUSP
Avermicelli	PIUPRPPP
Avibe	MPMPWPPP
Avietnamese	OUMPPPPP
Avitagen	KVPPPPPP
Awafer	MUPPOPPP
Awarm	VOMPOPPP
Awas	YNOPKPPP
Awashed	KPVPOPPP
Awe	VOPPLPPP
Aweighed	UOOPMPPP
Aweight	UPOPLPPP
Awfh	VNNPNPPP
Awheat	JPUOSOOO
Awhich	UPOPMPPP
Awhile	VPOPLPPP
Awhipped	JTTPQOOO
Awhiskey	ONTPOPPP
Awhite	LOTOTOOO
Awhiz	MPUPNPPP
Awhole	ORVOPLPN
Awholefood	UJPPQPPP
Awholemeal	OSSOOOOO
Awholesome	WJPPPPPP
Awide	LPUPOPPP
Awine	VNLOQPPP
Awing	TOMPQPPP
Awiv	UNOPNPPP
Awrap	SMNPSPPP
Awrapped	UOOPMPPP
Awth	VNOPMPPP
Axiao	VNMPOPPP
Ay	VPLPNPPP
Ayellow	LRSPPPPP
Ayellowtail	PLVPNPPP
Ayerba	JSRPPPPP
Ayoajung	TOPPMPPP
Ayoutiao	NURRJPPP
Azero	QQKPTPPP
Azi	WKOPPPPP
Azone	UNOPOPPP
Azucchini	OPTPNPPP
A\u4e1d	MONPUPPP
A\u4e8b\u7ed9	VKPPPPPP
A\u4ed4\u7fc5	NOOPTPPP
A\u51bb\u67e0\u8336	PVMPMPPP
A\u5364\u86cb	PUNPMPPP
A\u5473	MPKPXPPP
A\u5473\u589e	MTOPPPPP
A\u5495\u565c\u8089	PNUPMPPP
A\u5634\u8fb9\u8089	PTNPNPPP
A\u591c	VJPPPPPP
A\u5947\u4e9a\u7c7d	NOVPNPPP
A\u5976	LPOSSPPP
A\u5988\u5988	UKPPPPPP
A\u5c0f\u9f99\u867e	WKPPMPPP
A\u62cc\u996d	PUPPKPPP
A\u663c	UKPPPPPP
A\u706b\u817f\u80a0	PULPPPPP
A\u70eb\u9752\u83dc	PVLPNPPP
A\u73cd\u73e0	PSLPQPPP
A\u7c89	MOPOUPPP
A\u7ea2\u70e7\u8089	NRSPMPPP
A\u8150\u76ae	OPTPMPPP
A\u81b3	TOOPPPPP
A\u83dc	LQPPTPPP
A\u8584\u8106	MPSSNPPP
A\u8d70	UOOPMPPP
A\u8d70\u8471	LOOWNPPP
A\u91cc	XNNPLPPP
A\u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
A\u98df\u5497	VNOPMPPP
A\u9985	VONPMPPP
A\u9999	LPPTPPPP
A\u9ed1	KUPPPPPP
A\ub9db	MPLPWPPP
B#0,0005 	YNOOMOOO
B#0.002 	ZNNOMOOO
B#0.003 	ZMOONOOO
B#0.004 	XMPPMOPP
B#0.03 	XMOPOOOP
B#0.04 	XLOPOOPP
B#0/001/2 	NNOPNURO
B#0/001/4 	MNOPRRSO
B#0/002 	WNPPNNOP
B#0000 	UQOPMOOO
B#01 	RMNNNURO
B#01size 	MMOOMWTO
B#02 	SMNNOTRO
B#02size 	NMOONUTO
B#03 	TNNNPSQO
B#03size 	PLOPOVRP
B#04 	UNONPPQN
B#exactg 	NMNNNTUQ
B#exactkg 	VOPPOMPO
B#exactmg 	XPPPPKMP
B#exactml 	MONONXRO
B#exactoz 	LNOONVUN
B#unitbasket 	TPPPPMLS
B#unitblock 	UOOPONPO
B#unitbox 	OOPPPPUN
B#unitcup 	QQOOORQO
B#unitfinger 	NURPRKNP
B#unitglass 	POPPOTOO
B#unithandful 	OPPPPNVN
B#unitladle 	PPPPPMVN
B#unitplate 	NOPPPNSS
B#unitpot 	TTPPPJNQ
B#unitpump 	OSUPONLO
B#unitscoop 	OOOPPWPM
B#unitshot 	ORWPOPIO
B#unitslice 	POOOOSQP
B#unitsquare 	ONPPPSTM
B#unittablespoon 	ONOOOUSO
B#w0half 	QOONPRSN
B#w0quarter 	UOOPOORN
B#w0shared 	KOOONTH^
B#w0split 	KNRPNTJY
B#w0three 	RROPPLTM
B#w0two 	NOPPPPTP
B#w1 	TMNNNTQO
B#w1size 	MNNOMWTO
B#w2a 	OMOONWQO
B#w2few 	OOPPNUPP
B#w2size 	MNOONVSO
B#w3 	QNNNPURO
B#w5 	QMOOOVOO
B#x1 	OMOPNSVP
B#x2 	MNOOMOWR
B#x3 	OOOPMPVP
B1% 	MQMPUPPP
B10% 	PNTPNPPP
B196doublelemon (-	PLNTSPPP
B1meat2vegetable -)	PPUPKPPP
B2% 	MOMPXPPP
B20% 	UNOPNPPP
B2vegetable1meat -)	PPSPMPPP
B3% 	UNOPMPPP
B30% 	RMTPMPPP
B4.5% 	UPMPNPPP
B5star (-	VKOPPPPP
Ba 	UMNNOUPN
Babout 	VNOPNPPP
Babsolute 	SPPPMPPP
Bacross 	TPPPMPPP
Bactual 	ULPPPPPP
Baexactoz 	MNOOOXOO
Bafter 	UROPJPPP
Bagain 	TPOPMPPP
Baged 	KUNPSPPP
Bagedashitofu (-	PTLPPPPP
Baioli ()	PVKPOPPP
Bair 	JSRPQPPP
Baka 	YONPKPPP
Baloevera (-	PTLPPPPP
Baloo ()	PKUPQPPP
Bambra 	OOTPNPPP
Bamericano ()	NVOPNPPP
Bamtibhaat -)	PUPPLPPP
Bamul 	IYOPOPPP
Bamy 	VMOPOPPP
Banchovy ()	NROSNPPP
Bangel 	JVPPPPPP
Banimal 	KRRPPPPP
Banko ()	PNUPMPPP
Banna 	VMNPPPPP
Bany 	OONNWPPP
Bappa 	TNNPPPPP
Bapplesauce ()	OVKPOPPP
Baround 	WOOPKPPP
Bas 	WOOPLPPP
Basian 	MTOPQPPP
Basize 	QLOONWQO
Basparagus ()	NYNPLPPP
Bat 	XNRPHPPP
Bate 	[LMPLPPP
Batta ()	ONVPLPPP
Baunitbit 	WOOPPMMP
Baunitbite 	MOPPPSRO
Baunitbowl 	NOOOOPSR
Baunitcup 	NOOOOSQQ
Baunitfootlong 	NWPPPLPP
Baunithandful 	MOOOORUO
Baunitpacket 	OPPPPUMP
Baunitpinch 	TPPPPLPP
Baunitportion 	RPPPPLSP
Baunitside 	YPPPPJNP
Baunitspoonful 	NPPPPSOP
Baunitstick 	VPPPPMNO
Baunitteaspoon 	MPPPPUOP
Baussy 	UPLPOPPP
Bavocadotoast (-	OVNPNPPP
Bayam ()	NPLPVPPP
Bayran ()	PWLPMPPP
Bb 	XJNPPPPP
Bbaby 	WOLPNPPP
Bbabybel ()	PTOPMPPP
Bback 	VOOONPOP
Bbaconeggandcheese (-	WKNPPPPP
Bbaconroll (-	TKOPRPPP
Bbag 	QNOPMURO
Bbagged 	LWOPOPPP
Bbakery 	UNKPRPPP
Bbaklava ()	MUMPPPPP
Bbaladi 	LUPPOPPP
Bball 	MPOPUQNP
Bbamboo 	PRSPMPPP
Bbananaleaf (-	WMLPPPPP
Bbangkit 	MOOPUPPP
Bbanmiansoup -)	PPUPKPPP
Bbar 	PTOPXKKO
Bbara 	OMWPNPPP
Bbarebelloreo -)	PPUPLPPP
Bbarista 	IOYPOPPP
Bbase 	TOMPQPPP
Bbased 	MOOPUPPP
Bbasically 	VONPMPPP
Bbatatavada (-	PKUPPPPP
Bbath 	UONPNPPP
Bbatter ()	WMMPOPPP
Bbattered 	MQUPMPPP
Bbean ()	ULOPRPPP
Bbeancurry (-	PLSPQPPP
Bbechamel ()	PNUPMPPP
Bbed 	YOOPONMO
Bbeef ()	OMSOSPPP
Bbeefy 	LTPPQPPP
Bbeehoonkuehdry -)	PPTPLPPP
Bbeen 	IOUPSPPP
Bbefore 	XOOPJPPP
Bbegedil ()	PUNPMPPP
Bbenedict 	ULOPPPPP
Bbernaise 	NVNQLPPP
Bberry ()	QROPNPPP
Bbesan ()	VIRPOPPP
Bbeside 	VPOPLPPP
Bbetween 	YPOPHPPP
Bbfast 	UKPPPPPP
Bbhaji ()	NJQPWPPP
Bbhutta ()	LUPPPPPP
Bbig 	TNOPOKUP
Bbiscoff ()	KRTPOPPP
Bbiscotti ()	MUOPNPPP
Bbiscuit ()	SKOOTPPP
Bbit 	UOOQPPMO
Bblack 	JQUPRPPP
Bblackcurrant ()	PKPPUPPP
Bblanket 	RLNPVPPP
Bblitzed 	UPOPLPPP
Bbloodorange (-	PLSPRPPP
Bbluberry 	OWLPNPPP
Bblue 	KSWPMPPP
Bblueberry ()	QSQPKPPP
Bboat 	WMNPNPPP
Bbob 	LSPPRPPP
Bbodega 	KUPPPPPP
Bboiled 	PPUPLPPP
Bbone 	ESURRPPP
Bboost 	KVOPPPPP
Bbostoncream (-	PMVPMPPP
Bbottle 	ONNPPTRP
Bbowl ()	PMNORRRP
Bbox 	PQOPUOMO
Bbrain 	VLOPPPPP
Bbraisedduck (-	PLTPPPPP
Bbrand 	KSPPSPPP
Bbreadandbutter (-	UNNPOPPP
Bbreadbutter -)	PTPPLPPP
Bbreadroll (-	OXOPJPPP
Bbreadstick ()	OVOPMPPP
Bbreast 	MNVPQPPP
Bbrew ()	PKPPUPPP
Bbrewed 	WNMPOPPP
Bbright 	WNOOOOPO
Bbrioch ()	NLVPQPPP
Bbrisket ()	PPVPJPPP
Bbroccoli ()	NUPPNPPP
Bbroccolini ()	PUMPNPPP
Bbroken 	KSVPMPPP
Bbroth ()	OMPRSPPP
Bbrunch 	VLPPNPPP
Bbry ()	UMPPOPPP
Bbubbling 	SPOPOPPP
Bbuilt 	UPOPLPPP
Bbulgogi ()	NTQPMPPP
Bbun ()	RKROSPPP
Bbundle 	UMOPPPPP
Bburgerwithcheese -)	POVPKPPP
Bburgerwiththelot -)	POLPVPPP
Bburnt 	TQLPOPPP
Bburrito ()	SLOPRPPP
Bbutatama 	LQTPOPPP
Bbutterchickenrice -)	PVPPKPPP
Bbuttered 	LYNPMPPP
Bbuttermilk 	LXRPKPPP
Bbuttery 	VJPPPPPP
Bby 	UMOPOPPP
Bcab ()	XKNPPPPP
Bcacao ()	PLVPOPPP
Bcacik 	NVOPMPPP
Bcaesar ()	RJNPVPPP
Bcaesarsaladwithchicken -)	PPTPLPPP
Bcaffeine 	VMOOPPPP
Bcake ()	TNLOTPPP
Bcalcium 	QOJPVPPP
Bcalve 	UMOPPPPP
Bcame 	TPOPNPPP
Bcamel 	KUPPPPPP
Bcan 	ULOPMRRO
Bcandied 	MMVPPPPP
Bcandy ()	UHPPTPPP
Bcanned 	KQSPQPPP
Bcannedpeach (-	PTMPOPPP
Bcappuccino ()	LTTPMPPP
Bcaramel ()	PKUROPPP
Bcaramelised 	TLPPPPPP
Bcarnita ()	PNUPNPPP
Bcasserole ()	LMPPWPPP
Bcelery ()	MVOPOPPP
Bcelestial 	KUPPPPPP
Bcereal ()	VJQPQPPP
Bcerealbar (-	OVOPLPPP
Bchaa ()	MUMPQPPP
Bchaipoh (-	PKUPOPPP
Bchaipohomelette (-	PUOPLPPP
Bchamoy 	MUPPNPPP
Bchana 	NOTPPPPP
Bchanadal (-	PNTPNPPP
Bcharsiu ()	OQRPMPPP
Bchawal ()	NUNPNPPP
Bchawanmushi ()	PWLPNPPP
Bcheddarcheese (-	PMNPUPPP
Bchee 	PPMPTPPP
Bcheesestick (-	PVMPMPPP
Bcheesy 	TKQPQPPP
Bchef 	UONPNPPP
Bcheong 	OOMPUPPP
Bcherry ()	VKLOTPPP
Bcheshirecheese (-	SMOPPPPP
Bchestnut 	KTRPPPPP
Bchewy 	SJTPOPPP
Bchickencaesar (-	PPLPUPPP
Bchickencurry (-	OVLPPPPP
Bchickennoodle (-	PMTPOPPP
Bchickennoodle -)	PPVPKPPP
Bchickenrice (-	TLSPMPPP
Bchickenrice -)	PTTPHPPP
Bchickensandwich (-	OTNPOPPP
Bchickensoup (-	PLOPUPPP
Bchickenwing (-	PUKPQPPP
Bchilipepper (-	UMMORPPP
Bchilisauce (-	PKQPSPPP
Bchilled 	VKQPNPPP
Bchimichurri ()	PTNPNPPP
Bchipotle 	NLSPTPPP
Bchippy 	KUPPPPPP
Bchocolate ()	OMSPQPPP
Bchocolatechip (-	PNSPOPPP
Bchocolateicing (-	PMPPTPPP
Bchoi 	NVNPOPPP
Bchojang 	IRUPPPPP
Bchole ()	MUPPNPPP
Bchoppedcheeseonasub -)	PPSPMPPP
Bchristmadinner (-	MSPPPPPP
Bchundo 	LVOPOPPP
Bchunk 	TOOPSNMP
Bchunky 	SLTPLPPP
Bcinnamonroll (-	TKMPSPPP
Bcitron 	ONUPOPPP
Bclassic 	UJPPRPPP
Bcleaned 	OOUPMPPP
Bclear 	LTSPNPPP
Bclementine ()	SQMPNPPP
Bcloud 	VKPPPPPP
Bclove 	MPXPMOPP
Bclub 	ISPPUPPP
Bcoated 	TOIPUPPP
Bcoating 	MPMPWPPP
Bcob ()	TLOPQPPP
Bcobra 	LUPPPPPP
Bcocoa ()	TJSPOPPP
Bcoconutmilk (-	QIWPOPPP
Bcoconutyogurt (-	PTOPMPPP
Bcoffeemilk -)	PUPPKPPP
Bcola ()	NNVPNPPP
Bcold 	VOPOMPPP
Bcoleslaw ()	OUOPMPPP
Bcombo 	FSOPXPPP
Bcomfort 	VONPNPPP
Bcompose 	LTPPPPPP
Bcon 	VPOPLPPP
Bcongee ()	NMPOVPPP
Bconsomme 	NXNPMPPP
Bcook 	JSOPTPPP
Bcookingspray (-	NOMPVPPP
Bcooky ()	TOKOSPPP
Bcool 	[JNPOOPP
Bcoolpi 	MTPPPPPP
Bcored 	KOVPPPPP
Bcornbread ()	PUQPJPPP
Bcorner 	XPPPNMNP
Bcornmeal 	LRRPQPPP
Bcornonthecob (-	OVKPPPPP
Bcornonthecob -)	ONOPUPPP
Bcornpotage (-	POTPMPPP
Bcorntortilla (-	PNSPPPPP
Bcortado ()	LSNPSPPP
Bcostco 	VJPPPPPP
Bcourgetti ()	PUMPNPPP
Bcouscous ()	NVOPNPPP
Bcox 	KRSPPPPP
Bcrabby ()	TLPPPPPP
Bcrabmeat (-	PPLPTPPP
Bcracked 	YNNPKPPP
Bcrackling ()	WMNPOPPP
Bcranberry ()	SJSPPPPP
Bcrazy 	MRUPNPPP
Bcream ()	RIPQTPPP
Bcreamcheeseicing (-	PLUPPPPP
Bcreaming 	LOTPPPPP
Bcreamlatte (-	PKPPUPPP
Bcreamtea -)	PUPPKPPP
Bcreamy 	QMQPQPPP
Bcreme 	OKQPWPPP
Bcrinkle 	NVNPOPPP
Bcrisp ()	TQOOPOOO
Bcrumb 	OOPNUPPP
Bcrumbled 	SOSPLPPP
Bcrunch 	ONNPVPPP
Bcrust 	NNOUQPPP
Bcu 	LTPPPPPP
Bcubed 	OPUPLPPP
Bcup 	ONOPTROP
Bcurry ()	PLOPVPPP
Bcurryrice -)	PVPPJPPP
Bcurtido 	LWOPOPPP
Bcut 	JSUPOPPP
Bd 	XLNPOPPP
Bdabba ()	XIOPPPPP
Bdai 	VOOPLPPP
Bdaikon ()	PLUPOPPP
Bdairy 	OPNPSPPP
Bdal ()	QVQPIPPP
Bdalandrice -)	PTPPMPPP
Bdalbhaat -)	PTSPIPPP
Bdanish ()	TLMPTPPP
Bdanmuji ()	NUOPNPPP
Bdarjeeling 	LVPPOPPP
Bdark 	QNNPUPPP
Bdashi 	LOVPPPPP
Bdauphinoise ()	PUMPNPPP
Bdeep 	SLPPRPPP
Bdemiglace (-	PKUPPPPP
Bdense 	VKPPPPPP
Bdeseeded 	MOWPNPPP
Bdiced 	LSTPMPPP
Bdidnt 	]KMOMPPP
Bdiet 	PQLPUPPP
Bdietcola (-	PSQPLPPP
Bdiluted 	TPQPKPPP
Bdinner 	SMOPSPPP
Bdinnerroll (-	MXOPNPPP
Bdip ()	UKMPTPPP
Bdog 	LPPPVPPP
Bdonne 	UMOPOPPP
Bdosa ()	LUNPRPPP
Bdouhuawithpeanut -)	PTPPLPPP
Bdr 	TLPPPPPP
Bdrained 	LOZPLPPP
Bdrank 	VMPPNPPP
Bdrawn 	KVPPPPPP
Bdressed 	YQKPMPPP
Bdried 	JRWPNPPP
Bdrink 	INPQYPPP
Bdripping 	VOPPKPPP
Bdrop 	QPOPTNNP
Bdrumstick ()	OJSPTPPP
Bdry 	MQSOQPOP
Bduck ()	ROKQSPPP
Bdulcedelech (-	POTPMPPP
Bduring 	UPOPMPPP
Bdusted 	VPNPMPPP
Be 	WOMOOPOP
Bea 	TLPPPPPP
Beach 	WNNPNPPP
Bedamame ()	NYJPOPPP
Bedition 	JPPPVPPP
Beel 	KPWPOPPP
Beggbagel (-	PMPPSPPP
Beggfriedrice (-	PTPPLPPP
Beggnog 	IWPPPPPP
Beggrice -)	POVPKPPP
Beggroasted (-	PUNPMPPP
Beggsalad (-	ONSPPPPP
Beggtart (-	KTNPRPPP
Beggwhite (-	UKPPPPPP
Belevense 	TLPPPPPP
Bempanada ()	OVNPMPPP
Benchilada ()	RMMPTPPP
Benergy 	MLOOOQUT
Benrobed 	XMOPLPPP
Bespresso ()	MOVPNPPP
Beverything 	GVSPQPPP
Beverythingbagel (-	OKQPUPPP
Bextra 	\\LKOPOOO
Bezme 	NUOPOPPP
Bfafdajalebi -)	PTPPLPPP
Bfage ()	PKTPQPPP
Bfarm 	KSPPRPPP
Bfarmer 	JRTPPPPP
Bfastfood 	PRJPTPPP
Bfat 	QLMSUPPP
Bfeather 	SMPPPPPP
Bfigure 	YOONQMNN
Bfillet 	MPTPSOMP
Bfilling 	WONOOOOO
Bfilo ()	MNVPOPPP
Bfinely 	LQUPNPPP
Bfingersandwich (-	PPTPMPPP
Bfinished 	UNPPMPPP
Bfirst 	XMOPLPPP
Bfish ()	XIPOPPPP
Bfishandchip -)	SNPPRPPP
Bfishballmeepokdry -)	PPTPLPPP
Bfishbowl ()	UMNPPPPP
Bfishcake ()	MNVPNPPP
Bfishcurry (-	OTOPNPPP
Bflakedalmond (-	PUMPNPPP
Bflaky 	WJQPOPPP
Bflan ()	MTLPSPPP
Bflat 	OPUPMPPP
Bflavored 	SOGPYPPP
Bflour ()	OKRPUPPP
Bflourtortilla (-	PLUPOPPP
Bfluffy 	XJPPPPPP
Bfolded 	VPOPLPPP
Bfor 	YMOPMPPP
Bfortune 	KXPPNPPP
Bfragrant 	VKPPPPPP
Bfrappuccino ()	NKNPXPPP
Bfree 	XHOPRPPP
Bfrench 	MSSPNPPP
Bfrenchoniondip (-	PUOPLPPP
Bfreshly 	TPOPMPPP
Bfriday 	VMPPMPPP
Bfried 	RUMONPPP
Bfriedchicken (-	SMMPSPPP
Bfriedfish (-	PRMRPPPP
Bfriedrice (-	NMRRRPPP
Bfriend 	VNOPNPPP
Bfrijole 	JPVPPPPP
Bfrite 	OWMPMPPP
Bfrittata ()	MOOPUPPP
Bfritter 	NPLPVPPP
Bfrm 	VONPNPPP
Bfrom 	TNQPOPPP
Bfrosted 	NQRPOPPP
Bfrothy 	WIPPPPPP
Bfrozen 	LVQOPOPP
Bfruit ()	SMKOVPPP
Bfruitcup (-	PTMPOPPP
Bfudgy 	TMPPPPPP
Bfukujinzuke 	KVOPPPPP
Bgalbi ()	URJPPPPP
Bganach 	LPPPTPPP
Bgao 	JPUPRPPP
Bgarden 	LTRPMPPP
Bgarlicbread (-	TUONJPPP
Bgarlicdip (-	PVKPNPPP
Bgarlicky 	TMPPPPPP
Bgarlicsauce (-	PJTQRPPP
Bgate 	VLOPOPPP
Bgenmai ()	PUOPLPPP
Bgenmaicha ()	PUMPOPPP
Bgeorgia 	UONPNPPP
Bgeotjeori ()	PTMPPPPP
Bgflour ()	PSMPPPPP
Bghee ()	OTRPKPPP
Bgim ()	PVMPMPPP
Bgingerbeer (-	PLUPPPPP
Bgingerbread 	IVPPQPPP
Bginkgo 	OMTPPPPP
Bgirldinner (-	TLPPPPPP
Bgizzard 	MRUPLPPP
Bglenfiddich 	KUPPPPPP
Bglutenfree 	NRLPTPPP
Bgochujang ()	PMUPOPPP
Bgoddess 	OPMPTPPP
Bgoing 	UOOPNPPP
Bgoji 	POVPLPPP
Bgolden 	VKNQQPPP
Bgomen 	LURPNPPP
Bgooey 	UKPPPPPP
Bgot 	VNOPOPPP
Bgrahamcracker (-	PLQPSPPP
Bgrande 	MOOPMTTP
Bgrated 	LSUPNPPP
Bgravy ()	SMMPTPPP
Bgraze 	LTPPPPPP
Bgreek 	LNWPPPPP
Bgreeksalad (-	PXOPJPPP
Bgreenbean (-	PUMPPPPP
Bgreensalad (-	PUKPPPPP
Bgremolata 	MUOPPPPP
Bgrilled 	LURPOPPP
Bguava ()	MONPWPPP
Bgujju 	LTPPPPPP
Bgulamelaka (-	PLUPPPPP
Bhad 	ZMOPLPPP
Bhair 	UMPPNPPP
Bhalfbaked (-	WKMPQPPP
Bhalfsugar 	KNZPMPPP
Bhalloumi ()	LTROOPPP
Bhalloumisalad (-	PLPPUPPP
Bhalved 	OPVPLPPP
Bhamburg ()	TNKPSPPP
Bhandful 	MOPPKXSP
Bhangover 	VPMPLPPP
Bhannah 	TLOPPPPP
Bharmless 	MTPPPPPP
Bhas 	VONPNPPP
Bhashbrown ()	RWKNOPPP
Bhawthorn ()	PLTPPPPP
Bhazelnut ()	ORTPLPPP
Bheaped 	XPPPLPMP
Bhearty 	QLSPPPPP
Bher 	XKOPNPPP
Bherb ()	SJQPRPPP
Bherby 	UKPPPPPP
Bherring 	MXOPMPPP
Bhijiki ()	PUOPKPPP
Bhint 	PWPPNLPP
Bhis 	XIPPOPPP
Bhiyayakko ()	NWNPNPPP
Bhl 	NTOPPPPP
Bhoesik 	TLPPPPPP
Bhoisin ()	POUPMPPP
Bhokkaido 	LSPPQPPP
Bhold 	UPOPMPPP
Bhollandaise ()	MQTOOPPP
Bhomemade 	VNLPQPPP
Bhoney ()	QTOPMPPP
Bhorseback 	MPPPTPPP
Bhorseradish 	NVPPNPPP
Bhotdogbun (-	PLOPVPPP
Bhotelbreakfast (-	XHPPPPPP
Bhulled 	OOVPLPPP
Bhum 	MNSSOPPP
Bhummus ()	MVOPNPPP
Bi 	YMOONOOO
Bice ()	TIMPVPPP
Biced 	LUNTMPOP
Bie 	VNOPMPPP
Binc 	UOOPMPPP
Bincl 	VOOPMPPP
Bincluded 	UPPPKPPP
Bindian 	VNLPPPPP
Bindividual 	LPOPUPPP
Bingredient 	VOLPOPPP
Binnocent 	KUPPPPPP
Binside 	UTNPJPPP
Binstant 	KUNPRPPP
Bintestine 	NPWQKPPP
Bit 	WONOMPOP
Bitalian 	MSLPUPPP
Bits 	XONPMPPP
Bjacketpotato (-	ONOPUPPP
Bjagarikosalad -)	PPXPHPPP
Bjalapeno ()	MLQTQPPP
Bjan 	SONPPPPP
Bjangjorim ()	PWJPPPPP
Bjapanese 	TOLPQPPP
Bjeerarice (-	PXJPNPPP
Bjeonju 	LPTPPPPP
Bjerkchickenriceandpea --	PTPPLPPP
Bjerkchickenwithriceandpea -)	PJPPVPPP
Bjess 	UMOPOPPP
Bjo 	UOMPOPPP
Bjuice ()	TLLQTPPP
Bjuicy 	YINPPPPP
Bjumbo 	OSSPQJPP
Bjumeokbap ()	PTPPLPPP
Bjust 	VPNPNPPP
Bkaju ()	UNMPPPPP
Bkale ()	SPRPLPPP
Bkanten 	MMWPOPPP
Bkaofu 	KVPPPPPP
Bkaraage ()	PTNPOPPP
Bkarak ()	ULPPPPPP
Bkat 	XNLPOPPP
Bkatsu ()	VMLPRPPP
Bkcalmatecheese -)	PPVPJPPP
Bkena 	SMPPPPPP
Bkenduri 	UNOPNPPP
Bkernel 	MNSPSPPP
Bkeropok ()	OTMPPPPP
Bkesar 	RLVPLPPP
Bkey 	OPUPMPPP
Bkinako 	OUPPMPPP
Bkingfish 	MOVPNPPP
Bkinpira ()	PUOPMPPP
Bkoala 	LTPPPPPP
Bkofta ()	PLTPPPPP
Bkokum 	MSUPLPPP
Bkonbini 	LTPPPPPP
Bkraut 	NLYPNPPP
Bl 	VNOPKPSO
Blabneh ()	PUKPPPPP
Blady 	MWOPNPPP
Blager ()	NNTPPPPP
Blapcheong (-	PMSPPPPP
Blard 	JSSQOPPP
Blarge 	KSPPLPSS
Blatte ()	PTKPQPPP
Blavender 	TNOPOPPP
Blavosh 	OWMPMPPP
Blayer 	ZOLPKPPP
Blayered 	YPMPLPPP
Blayover 	TLPPPPPP
Bleaf 	PTRPPMMO
Bleather 	UPOPMPPP
Bleek ()	OMRPSPPP
Bleft 	VOOPMPPP
Bleftover 	^IJPOPPP
Blemonpepper (-	POWPJPPP
Blemonpotato (-	PUNPMPPP
Blemuni 	VLNPPPPP
Blepinja 	LQSPPPPP
Bless 	KPYPLPPP
Blettucewrap (-	PMTPPPPP
Blevel 	TOUPPLMP
Blight 	OONPVPPP
Blightly 	JQSPRPPP
Blimauiced (-	PSMPPPPP
Blimejuice (-	PXMPLPPP
Bline 	VNOPNPPP
Blingonberry 	NVOPMPPP
Blittle 	XOOPNNOP
Bloaf 	OPPPUNNP
Blol 	SPPPMPPP
Blondi 	LVPPOPPP
Blong 	KRQPRPPP
Blongbean (-	PKVPPPPP
Blotusroot (-	PKSPSPPP
Blou 	PPMPSPPP
Blouisa 	KUPPPPPP
Blow 	VLPPPPPP
Blowsalt 	NQJPXPPP
Blowsugar 	MPRPRPPP
Blox ()	RSONOPPP
Blunch 	SNOPQOPP
Blunchbox (-	VLOPOPPP
Blunchbox -)	UOPPMPPP
Blurpak ()	NVOOOPOO
Bluscious 	TLPPPPPP
Blychee ()	PQUPKPPP
Bm 	\\NMPJPPP
Bmacandcheese (-	PUNPMPPP
Bmacandcheese -)	PMPPTPPP
Bmackerel ()	PPUPLPPP
Bmade 	TMRPNPPP
Bmadeleine ()	VKOPPPPP
Bmaggi ()	SKTPNPPP
Bmakan 	ULPPPPPP
Bmalantou ()	PTOPMPPP
Bmalted 	NOVPMPPP
Bmandarin ()	NUQPLPPP
Bmanner 	KUPPPPPP
Bmaple ()	QGXPPPPP
Bmarch 	LPPPTPPP
Bmargarine ()	PKMPXPPP
Bmargherita ()	NLSPSPPP
Bmarigold 	JVPPPPPP
Bmarinade 	NNMPWPPP
Bmarinated 	UOMPOPPP
Bmarmalade 	MWPPMPPP
Bmarmite ()	OVOPLPPP
Bmarshmallow ()	MSSRLPPP
Bmartini ()	PNNPTPPP
Bmasala 	MLTPSPPP
Bmash ()	NXNPMPPP
Bmashed 	RQRPKPPP
Bmasin 	PONPTPPP
Bmata 	OTQPMPPP
Bmatcha ()	OMWPMPPP
Bmate 	KPPPVPPP
Bmattha ()	PTLPPPPP
Bmatzo ()	ONUPNPPP
Bmcdonald 	OOPPTPPP
Bme 	ULPPOPPP
Bmeal 	JOOPXPPP
Bmealprepbox (-	TLPPPPPP
Bmeat 	NPKOZOOO
Bmedium 	NORPLSSO
Bmeekia (-	PJWPOPPP
Bmeesua (-	PSOPOPPP
Bmei 	XNMPNPPP
Bmelting 	WLPPNPPP
Bmenma 	NNVPNPPP
Bmerah 	PPMPSPPP
Bmicrowave 	KURPNPPP
Bmicrowaved 	UNOPNPPP
Bmild 	KOWPNPPP
Bmilktea (-	RGQPWPPP
Bmince ()	RNQNQPPP
Bminceandpotato -)	PUPPKPPP
Bminced 	LPXPNOPP
Bmini 	KSVPKOSO
Bmint ()	RLQPRPPP
Bminus 	ZONPKPPP
Bminute 	KUOPRPPP
Bmisir 	NQUPLPPP
Bmix 	OONPUPPP
Bmixed 	VONPNPPP
Bmixedvegetable (-	OLVPPPPP
Bmon 	TLPPPPPP
Bmoong 	OMWPMPPP
Bmore 	SLTPOPPP
Bmoriawase 	KOOPWPPP
Bmorning 	JPPPVPPP
Bmorningset (-	UMPPNPPP
Bmozzarella ()	NOUOPPPP
Bmr 	UKPPPPPP
Bmrs 	WKOPPPPP
Bmrt 	RPOPPPPP
Bmuesli ()	MQQPQPPP
Bmuffin ()	SMMPTPPP
Bmugful 	ULPPPPPP
Bmultigrain ()	LPUOQOOO
Bmultigrainbread (-	PNSPOPPP
Bmum 	UMPPOPPP
Bmunchy ()	TLPPPPPP
Bmuscat 	LSUPLPPP
Bmushroomsauce (-	PKNPWPPP
Bmushroomtoast -)	PSSPJPPP
Bmutton ()	SIUPQPPP
Bmy 	XLQONOOO
Bmyoga 	NUPPMPPP
Bnaan ()	PULPOPPP
Bnana 	JUSPNPPP
Bnapa ()	PKWPNPPP
Bnasi ()	OUMPNPPP
Bnasibiryanichicken -)	PPUPKPPP
Bnasiimpit (-	PMSPOPPP
Bnasilemakwithchicken -)	POKPVPPP
Bnatto ()	MVOPNPPP
Bnear 	VOOPMPPP
Bneck 	LONPWPPP
Bnectarine ()	PTMPNPPP
Bneep 	OWNPLPPP
Bnegi 	LPUPOPPP
Bnest 	ZJNPOPPP
Bnewton 	UONPOPPP
Bnibble 	VNPPOMPO
Bnip 	UKPPPPPP
Bno 	VPPOOOOO
Bnon 	PPMPUPPP
Bnondairy 	MQNPUPPP
Bnondairymilk (-	PNLPWPPP
Bnonfat 	JUPORPPP
Bnoodle ()	RLNQTPPP
Bnoryangjin 	VPLPNPPP
Bnos 	UMNPQPPP
Bnothing 	YOMPLPPP
Bnt 	UPLPOPPP
Bnut ()	TJOOUPPP
Bnutella ()	MUQPMPPP
Bnutty 	VKOPPPPP
Boat ()	NLVOROOP
Boatcake ()	OTMPPPPP
Boatflour (-	PKUPPPPP
Boatlatte (-	OTOPOOPP
Boaxaca 	OMUPPPPP
Boct 	SNPPOPPP
Boff 	UOOPNPPP
Boffal 	POUPLPPP
Boffice 	TNOPOPPP
Boil ()	PMMRUPOP
Boldfashioned (-	SMPPROPP
Bolive ()	WKNSMPPP
Bomelette ()	LQNPVPPP
Bonion ()	RGRRTPPP
Bonionring (-	PULPOPPP
Borchard 	WLOPOPPP
Border 	XOOPOKNQ
Boroshi 	POMPTPPP
Borzo ()	OONPUPPP
Bother 	LPOPUPPP
Bout 	XNNPMPPP
Boutside 	WOMPMPPP
Bover 	UQMPNPPP
Bp 	VLOPPPPP
Bpadthai (-	WKOPPPPP
Bpagi 	ULPPPPPP
Bpan 	GURPSPPP
Bpandan 	NOVPMPPP
Bpanko ()	NMWPOPPP
Bpapadum ()	PNTPNPPP
Bpapaya ()	LUPPOPPP
Bpaper 	VLPPOPPP
Bpari 	UOMPOPPP
Bparmesan ()	OXNOMPPP
Bparsley ()	NQTPMPPP
Bpart 	KSQPQPPP
Bpassionfruit ()	OQTPMPPP
Bpasta ()	SMPORPPP
Bpaste 	NOMPWPPP
Bpastel 	UKPPPPPP
Bpastry ()	ONPOUPPP
Bpatty ()	SNKPTPPP
Bpayday 	YLNPOPPP
Bpea ()	RWNOKPPP
Bpeanut ()	PPTRJPPP
Bpeanutbuttercup (-	PPUPKPPP
Bpeanutsauce (-	RTLPNPPP
Bpeasoup (-	VIQPPPPP
Bpecan ()	OUMPNPPP
Bpeel 	EPVRTPPP
Bpeeled 	MOXPMPPP
Bpeperoalmond -)	PPTPLPPP
Bpepper ()	VKOORPPP
Bpepperandonion (-	POSPOPPP
Bperfectly 	ULPPPPPP
Bperilla 	NPVPMPPP
Bperinaise 	MTQPMPPP
Bpetit 	PVOPKPPP
Bphulka ()	MWNOPPPP
Bpickled 	KVOPQPPP
Bpie ()	TLMPTPPP
Bpig 	KQTQOPPP
Bpigeon 	OONPTPPP
Bpillowy 	WJOPOPPP
Bpiping 	TNOPPPPP
Bpistachio ()	NRTPLPPP
Bpita ()	MRQRNPPP
Bpitapocket (-	PMOPTPPP
Bplain 	MUSPMPPP
Bplate 	PPOPTNNR
Bpms 	UKPPPPPP
Bpod 	MLSPUPPP
Bpoint 	WKPPPPPP
Bpolenta ()	NWNPMPPP
Bpomegranate ()	OSQPLPPP
Bpool 	WKOPPPPP
Bpopcorn ()	MTNPQPPP
Bpopper 	OUOPMPPP
Bpork ()	MMVPQPPP
Bporkbelly (-	RMUPLPPP
Bporkchoprice -)	PSSPKPPP
Bporkfloss (-	PTJPSPPP
Bporkmince (-	PMTPOPPP
Bporknoodle -)	PPVPJPPP
Bporkribsoup (-	PNMPVPPP
Bporkroll (-	TPLPPPPP
Bporkscratching (-	PULPOPPP
Bport ()	TNOPPPPP
Bportion 	LOPPPQTP
Bpot 	PNNPURNO
Bpotatobhaji (-	PLUPPPPP
Bpotnoodle (-	MUNPOPPP
Bpouch 	OOPPURLP
Bpowder 	LMPPXPPP
Bprepared 	LRRPQPPP
Bpressed 	SSPPKPPP
Bprince 	MTPPPPPP
Bprof 	TLPPPPPP
Bpromite 	PUNPMPPP
Bprosciutto ()	OSSPLPPP
Bprotein 	UKLPUPPP
Bprovolone ()	OKUPQPPP
Bpuerto 	NPNPUPPP
Bpuffpastry (-	PKVPPPPP
Bpulled 	UPPPLPPP
Bpunch 	LWOPNPPP
Bpuree 	NOMPVPPP
Bquad 	LPTPQPPP
Bquartered 	OPUPLPPP
Bquartersugar 	MOXPLPPP
Bquest 	MTPPPPPP
Bquick 	WJPPPPPP
Bquinoa ()	NTROMPPP
Brabe 	OPNPTPPP
Bragu ()	PKPPUPPP
Braisin ()	OLPPWPPP
Bramekin 	UKPPPPPP
Bramen ()	TIRPQPPP
Brare 	MNVPOPPP
Brasher ()	ZHNPPPPP
Bratatouille 	LXNPOPPP
Brated 	VLOPOPPP
Brather 	UPPPLPPP
Braw 	LRVPNOPP
Breading 	TMPPOPPP
Bready 	FUSPRPPP
Breally 	ULNPPPPP
Bredbean (-	PNTQNPPP
Breddate (-	PJSPSPPP
Bredleicester (-	OMUPOPPP
Bredrice (-	PTLPOPPP
Breduced 	TPPPLPPP
Breese ()	VMMPPPPP
Bregular 	LRUPKNSP
Bremoved 	LPPPUPPP
Brendang ()	PNVPLPPP
Brestaurant 	VOJPRPPP
Brib ()	RKTOPPPP
Bribbon 	QMMPTPPP
Brice ()	PTMRPOOO
Briceandpea (-	PVNPLPPP
Briceball (-	PKRPSPPP
Bricebowl (-	THKPZPPP
Bricecake (-	PLRPRPPP
Bricenoodle (-	PMSPPPPP
Bricenoodlesoup (-	PLOPUPPP
Briceomelette (-	PVNPLPPP
Briceomelette -)	PVPPJPPP
Brigatoni ()	PLOPVPPP
Bring 	PPPPTNNP
Brinsed 	MPYPLPPP
Bripe 	UKPPQPPP
Brisotto ()	KSOPTPPP
Brm 	UPMPNPPP
Broasted 	MUSPLPPP
Broastedpepper (-	PMQPRPPP
Broastedpotato (-	PWLPMPPP
Broastedredpepper (-	PJSPSPPP
Brokeby 	LTPPPPPP
Broll ()	VIMPTPPP
Brolled 	ZMKPOPPP
Bromaine ()	YJQPMPPP
Broot 	LTRPPPPP
Brotibakarkaya -)	POUPMPPP
Broughly 	OOUPMPPP
Broux 	LPUPPPPP
Bruby 	VMOPNPPP
Brump 	LNVPPPPP
Brutabaga 	OTRPMPPP
Bryebread (-	PUQPLPPP
Bs 	VMPPNPPP
Bsabja 	OMUPPPPP
Bsabzi ()	RJNPWPPP
Bsaffola 	LTPPPPPP
Bsaffron ()	WLMPPPPP
Bsahur 	UKPPPPPP
Bsalad ()	NQKOXPPP
Bsaladbar (-	UKPPPPPP
Bsaladchicken -)	PUPPKPPP
Bsaladcream (-	PUPPKPPP
Bsalmon ()	ONWONPPP
Bsalmonandvegetable -)	PVPPJPPP
Bsalt ()	TOLQRPPP
Bsaltandvinegar (-	PLSPRPPP
Bsalted 	KNTPSPPP
Bsaltedegg (-	PMWPMPPP
Bsaltine ()	OVMPOPPP
Bsambal ()	NLWPPPPP
Bsambar ()	OVMPPPPP
Bsan 	UMMPQPPP
Bsandwich ()	QQLOSPPP
Bsangria ()	NSOPPPPP
Bsatsuma ()	OVMPOPPP
Bsauce ()	RLMPVPPP
Bsauerkraut 	KYPPMPPP
Bsauteed 	PVMPNPPP
Bsavory 	SMPPPPPP
Bsaw 	VLPPPPPP
Bschmear ()	TLPPPPPP
Bschooner 	OOPPMUPP
Bscoop 	MOOPOSTP
Bscooped 	QQTPKPPP
Bscroll 	KUPPPPPP
Bseared 	KTPPQPPP
Bseasalt (-	PMNPWPPP
Bseasoning ()	NNOOVPPP
Bsecond 	RMPPRPPP
Bseed ()	UHKPXPPP
Bseedless 	LRQPQPPP
Bsemi 	MNUPPPPP
Bseparately 	WPNPLPPP
Bserved 	UOOPMPPP
Bserving 	ONPPPUOP
Bsesamepaste (-	PLUPPPPP
Bshady ()	UKPPPPPP
Bshank 	OONPTPPP
Bshaobingwithegg -)	PTNPNPPP
Bshaved 	NSRPMPPP
Bsheet 	MSOPQOPP
Bshell 	FPSTSPPP
Bshelled 	LRWPLPPP
Bshepherd 	NNWPNPPP
Bsherry ()	UMOPPPPP
Bshihlin 	UOPPLPPP
Bshiro ()	PUQPKPPP
Bshort 	WLMPQPPP
Bshot 	QPOPVNMP
Bshredded 	MWPPMPPP
Bshrimpcracker (-	PVMPNPPP
Bside 	VNQOOONP
Bsidesalad (-	OUMPOPPP
Bsilky 	XIPPPPPP
Bsimmered 	\\OMPHPPP
Bsimple 	XLMPPPPP
Bsixinch 	NQOPMNYO
Bsizzling 	TLPPPPPP
Bskewer ()	UPPPLPPP
Bskin 	EOSSVPPP
Bskinless 	KOJ]PPPP
Bskipped 	YNMPMPPP
Bsleigh 	MPPPTPPP
Bslice 	JNOPTSTO
Bslimfast ()	PPMPTPPP
Bslow 	STNPLPPP
Bsmall 	NPPOJRTS
Bsmith 	MTPPPPPP
Bsmoked 	KUPPQPPP
Bsmokedsalmon (-	OWLPOPPP
Bsmoky 	TJSPPPPP
Bsmoothy ()	MQOPTPPP
Bsoaked 	TOTPJPPP
Bsoda ()	RKPOUPPP
Bsofrito 	NNVPNPPP
Bsome 	XMNPNPPP
Bsomeone 	UOOPMPPP
Bsoup ()	TLLQSPPP
Bsourcream (-	ONMTTPPP
Bsous 	POUPMPPP
Bsouth 	KUPPPPPP
Bsoy ()	NQTPOPPP
Bspam ()	TKTONPPP
Bspice ()	TLPPPPPP
Bspiced 	VIRPPPPP
Bspicy 	MQRQPPPP
Bspider 	MSPPPPPP
Bsplash 	PPOPJXPP
Bsponge 	PMVPNPPP
Bspray 	ULOPPPPP
Bspread 	JQRPSPPP
Bspring 	MOSOSPPP
Bsprout ()	RLUPNPPP
Bsquash ()	RMNPSPPP
Bsqueezed 	TOPPMPPP
Bsriracha ()	PVQPJPPP
Bst 	TMNPQPPP
Bstale 	KPVPPPPP
Bsteamed 	MUROMOPP
Bsteaming 	WJPPPPPP
Bsteeped 	WPMPMPPP
Bstew ()	QMOPTPPP
Bstewed 	LVMPSPPP
Bstick 	ROQPSOLP
Bstill 	\\MKPLPPP
Bstir 	VPNPLPPP
Bstirfry ()	UPNPNPPP
Bstock ()	TKOPSPPP
Bstomach 	UOPPMPPP
Bstoned 	OPVPLPPP
Bstore ()	URNOONOO
Bstringcheese (-	PSMPPPPP
Bstrip 	SOMPTPNO
Bstroopwafel 	IYPPOPPP
Bstyle 	LOOPWPPP
Bsu 	LWNPPPPP
Bsub ()	RJRPTPPP
Bsubmarine 	NPMPUPPP
Bsugar ()	QLORRPPP
Bsugarfree 	HSQTPPPP
Bsun 	VKRPNPPP
Bsundaylunch (-	VLOPOPPP
Bsuper 	JURPOPPP
Bsupper 	VNPPLPPP
Bsweet ()	VNVOKOOO
Bsweetened 	SPIPVPPP
Bsweetpotato (-	QIVPQPPP
Bsweetpotatofry (-	PXJPNPPP
Bsweetpotatooatmeal (-	PUPPKPPP
Bt 	VLOPPPPP
Btabbouleh ()	NVOPNPPP
Btablespoon 	MPOPMUSP
Btabouli ()	PSRPLPPP
Btaco ()	RMMPUPPP
Btajin ()	OWMPMPPP
Btall 	LOOPMTVO
Btallboy 	VMOPNPPP
Btangy 	WJOPPPPP
Btapa ()	TLMPSPPP
Btaro ()	NLVPPPPP
Btart 	RMOPRPPP
Btartar 	MNTROPPP
Btartare 	LVQPNPPP
Btarte 	NNUPOPPP
Btea ()	UNMOQPPP
Bteaegg (-	LWNPOPPP
Btempeh ()	OLVPOPPP
Btemperature 	LPPPTPPP
Btender ()	WMNPPOPP
Btenderstem ()	PTMPOPPP
Btequila ()	PPTPMPPP
Bteriyaki 	MTOPPPPP
Bteriyakichicken (-	OMWPMPPP
Bthat 	VNQPMPPP
Bthick 	RQUPPJNO
Bthickened 	VPOPLPPP
Bthigh 	JPWOQPPP
Bthin 	RRUPSJMO
Btho 	UOPPMPPP
Bthreeinone 	MNNPXPPP
Bthumup (-	PTOPMPPP
Btiger 	MUOPOPPP
Bting 	LUOPPPPP
Btiny 	VONPMPPP
Bto 	WOMPMPPP
Btoast ()	PSMOQPPP
Btoasted 	JRWPMPPP
Btoasty ()	UJOPRPPP
Btoday 	UOPPMPPP
Btoffee ()	QLWPMPPP
Btofu ()	QKTOQPPP
Btofumisosoup (-	PTPPLPPP
Btomatoegg (-	PLTPPPPP
Btomatosauce (-	ONROTPOP
Btomatosoup (-	OPTPMPPP
Btomyam ()	PLVPNPPP
Btonight 	UOPPMPPP
Btoo 	WNOPMPPP
Btook 	VLPPOPPP
Btop 	MOOPVPPP
Btopping 	FRRSTPPP
Btortilla ()	OJTQRPPP
Btouch 	UPPPQLOP
Btriple 	ISRPRPPP
Btteok ()	OOUPMPPP
Btteokbokki ()	PTLPQPPP
Btube 	WPPPLPNP
Btully 	KVPPPPPP
Btulsi 	ONRPQPPP
Btunainspringwater (-	PJVPPPPP
Btunameltonrye -)	PPVPKPPP
Bturf 	MPPPTPPP
Bturkeysandwich (-	PKUPPPPP
Bturkish 	IQRPUPPP
Bturmeric ()	QMUPLPPP
Bturnipcake (-	PTPPLPPP
Btwice 	KVPPOPPP
Btwining 	LTPPPPPP
Btype 	JPOPWPPP
Btzatziki ()	OSQPMPPP
Buh 	VONPOPPP
Bula 	VKPPPPPP
Bum 	VMNPOPPP
Bume ()	PLVPNPPP
Buncooked 	KPXPNPPP
Bunder 	WOOPKPPP
Bunsweetened 	JSRQQPPP
Bunsweetenedalmondmilk (-	PLTPPPPP
Bunsweetenedsoymilk (-	PSMPOPPP
Bup 	OONPUPPP
Bupper 	LTPPPPPP
Busual 	WONPMPPP
Bvanilla 	LNUPRPPP
Bvegan 	ISRPSOPP
Bvegetable ()	OJSOVPPP
Bvegetablecurrywithrice -)	PLOPUPPP
Bvegetarian 	LPQPSPPP
Bvelvety 	TMPPPPPP
Bvenison 	JSSPPPPP
Bventi 	NNPPMUSP
Bvermicelli ()	PIUPRPPP
Bvibe 	MPMPWPPP
Bvitagen 	KVPPPPPP
Bvodka ()	NOUPNPPP
Bwafer 	MSRPOPPP
Bwaffle ()	UIOPSPPP
Bwalkersaltandvinegar --	PPVPJPPP
Bwarm 	VOMPOPPP
Bwas 	YNOPKPPP
Bwashed 	KPVPOPPP
Bwater ()	RLRORPPP
Bwe 	VOPPLPPP
Bwedgewithsourcreamandsweetchili --	OYOPJOPP
Bweighed 	UOOPMPPP
Bweight 	UPOPLPPP
Bwfh 	VNNPNPPP
Bwheat 	KOUPSPPP
Bwhich 	UPOPMPPP
Bwhile 	VPOPLPPP
Bwhipped 	IURPPPPP
Bwhiskey ()	OMUPOPPP
Bwhite 	JRTORPOP
Bwhitebean (-	PRJPUPPP
Bwhiterice (-	PWKPOPPP
Bwhitewine (-	PQRPMPPP
Bwhiz 	MPUPNPPP
Bwhole 	QRROPLQO
Bwholefoodhotbar (-	VJPPPPPP
Bwholemeal ()	OQROQOOO
Bwholesome 	WJPPPPPP
Bwide 	LPUPOPPP
Bwine ()	UNMORPPP
Bwing ()	TOMPPPPP
Bwingandchip -)	PVPPJPPP
Bwiv 	UNOPNPPP
Bwontonmeedry -)	PPTPLPPP
Bwrap ()	SMNPRPPP
Bwrapped 	UOOPMPPP
Bwth 	VNOPMPPP
Bxiao 	VMNPOPPP
By 	VPLPNPPP
Byellowtail ()	PLVPNPPP
Byerba 	JSRPPPPP
Byoajung ()	TOPPMPPP
Byogurt ()	NTOOPPPP
Byogurtcoveredraisin (-	PIWPPPPP
Bytfdry -)	PPUPKPPP
Byumcha (-	WJPPPPPP
Bzero 	QQKPTPPP
Bzichar (-	WKOPOPPP
Bzone 	UNOPOPPP
Bzucchini ()	OMVPOPPP
B\u4e1d 	MONPUPPP
B\u4e8b\u7ed9 	VKPPPPPP
B\u4ed4\u7fc5 	NOOPTPPP
B\u51bb\u67e0\u8336 ()	PVMPMPPP
B\u5364\u86cb ()	PUNPMPPP
B\u5473 	MPKPXPPP
B\u5473\u589e 	MTOPPPPP
B\u5495\u565c\u8089 ()	PNUPMPPP
B\u5634\u8fb9\u8089 ()	PTNPNPPP
B\u591c 	VJPPPPPP
B\u5947\u4e9a\u7c7d 	NOVPNPPP
B\u5976 	LPOSSPPP
B\u5988\u5988 	UKPPPPPP
B\u5c0f\u9f99\u867e ()	WKPPMPPP
B\u62cc\u996d ()	PUPPKPPP
B\u663c 	UKPPPPPP
B\u706b\u817f\u80a0 ()	PULPPPPP
B\u70eb\u9752\u83dc ()	PVLPNPPP
B\u73cd\u73e0 ()	PSLPQPPP
B\u7c89 	MOPOUPPP
B\u7ea2\u70e7\u8089 ()	NRSPMPPP
B\u8150\u76ae 	OPTPMPPP
B\u81b3 	TOOPPPPP
B\u83dc 	LQPPTPPP
B\u8584\u8106 	MPSSNPPP
B\u8d70 	UOOPMPPP
B\u8d70\u8471 	LOOWNPPP
B\u91cc 	XNNPLPPP
B\u98df\u3079\u3061\u3083\u3063\u305f 	UOPPLPPP
B\u98df\u5497 	VNOPMPPP
B\u9985 	VONPMPPP
B\u9999 	LPPTPPPP
B\u9ed1 	KUPPPPPP
B\ub9db 	MPLPWPPP
C#0,0005 false	YNOOMOOO
C#0.002 false	ZNNOMOOO
C#0.003 false	ZMOONOOO
C#0.004 false	XMPPMOPP
C#0.03 false	XMOPOOOP
C#0.04 false	XLOPOOPP
C#0/00 false	OKOOMUUR
C#0/000 false	[MOONMOO
C#0/002 false	WNPPNNOP
C#0/00size false	NNPPMTSP
C#00 false	XMNOOQOO
C#01 false	RMNNNURO
C#01size false	MMOOMWTO
C#02 false	SMNNOTRO
C#02size false	NMOONUTO
C#03 false	TNNNPSQO
C#03size false	PLOPOVRP
C#04 false	UNONPPQN
C#exact false	QLMNMVVP
C#unit false	OLNMLZUP
C#w0 false	OMNNLTTT
C#w0 true	RNPPUOMP
C#w0size false	OLOOMVTO
C#w1 false	QMNNOVRO
C#w1 true	WPOPOMNP
C#w1size false	MNNOMWTO
C#w2 false	PMNNNWRP
C#w2size false	MNOONVSO
C#w3 false	QNNNPURO
C#w5 false	QMOOOVOO
C#x1 false	OMOPNSVP
C#x2 false	MNOOMOWR
C#x3 false	OOOPMPVP
Ca false	UMNNOUPN
Caexact false	QKOOMYOO
Calcohol() false	RPRNPOOO
Calcohol(- false	PTKPSOOO
Calcohol-) false	PMOOWOOO
Calcohol-- false	OPNOVOOO
Casize false	QLOONWQO
Caunit false	SKLML\\QO
Cbean() false	MMVOSOOO
Cbean() true	QURPJPPP
Cbean(- false	OSTONOOO
Cbean-) true	PSKPRPPP
Cbean-- false	TOMOROOO
Cbread() false	OTOPUNNO
Cbread-) false	QSSPKPOP
Ccafe() false	OYMNPOOO
Ccafe(- false	NZNOQMOO
Ccafe-) false	OSPOPOOO
Ccereal() false	OTMPSOOO
Ccereal() true	NSSPMPPP
Ccereal(- false	OOQOTOOO
Cchatter false	hKPLPJKK
Cchatter true	aLMPKNNO
Ccheese() false	MPTPROOO
Ccheese(- false	NUUPLOOO
Ccheese-) false	POJPXPPP
Ccured() false	OOVQNOOO
Ccured() true	WGSPPPPP
Ccured(- false	NSRPPOOO
Cdetail false	YPUNQKKL
Cdish() false	QSNOROOO
Cdish() true	NPJPXPPP
Cdish(- false	RTPNRMNN
Cdish(- true	RSMOPOPP
Cdish-- false	PWKNVNNN
Cdrink() true	QUJPQPPP
Cdrink(- false	PTQOOOOO
Cdrink-) false	OOWPKPPP
Cdrink-- false	NOROTOOO
Cegg() false	MQWPNOOO
Cegg-) false	OONOVPOP
Cenergy false	OLNOMQUT
Cfat() false	PSNQQOOO
Cfat(- false	NQVONOOO
Cfigure false	YOONQMNN
Cfish() false	OPVNPOOO
Cfish() true	MNVRMPPP
Cfish(- false	NQVPNOOO
Cfish-) false	PLSOSOOO
Cfood1 false	ZPQMRLMM
Cfood2 false	WRSMTKLL
Cfood2 true	ULRPRNNO
Cfood3 false	TRTNTLLM
Cfood3 true	SRPNPNOO
Cfruit() false	SNUNPNNO
Cfruit() true	OZOOJOOO
Cfruit(- false	ORSONOOP
Cgrain() true	MLQQUPPP
Cgrain(- false	OTTOMNOO
Cmeasure false	TMPMMTSN
Cmeasure true	ROQP_LFN
Cmeat() false	RMVNQOOO
Cmeat() true	VKQOPPPP
Cmeat(- false	OPVOPNOO
Cmeat-- false	TOMOUNOO
Cmilk(- false	OSTOOOOO
Cnut() false	QIXPQOOO
Cnut() true	NWPPMOOO
Cnut-) false	RMMPVPPP
Cother() true	OTRPKPPP
Cpotato() false	OMQOSROO
Cpotato() true	P]LNMNOO
Cpotato(- false	PYPOMNNO
Cpotato(- true	OWOPKPPP
Cpotato-) false	PKNPYPPP
Csandwich() false	RNLOXOOO
Csandwich() true	UHQPSPPP
Csandwich(- false	NTPNTNOO
Csandwich-) false	QNTOPOOO
Csandwich-- false	QMNOZONO
Csauce() true	STLPNPPP
Csauce(- false	NRSRRNNN
Csauce-) false	OKMO\\OOO
Cseller false	TTPNQMNN
Cseller true	WQOONOOO
Cshake() false	MOOOXOOO
Cshake(- false	NUMOTOOO
Csnack() false	WOOOOOOO
Csnack() true	IaKQMOOO
Csnack(- false	MVQOPOOO
Csnack(- true	PUNPNPPP
Csnack-) true	ONLPYPPP
Csoup() false	NWLQPOOO
Csoup(- false	NVNOSNOO
Csoup-) true	POUPMPPP
Csoup-- false	NLMO]OOO
Cspice() false	VJRPPOOO
Cspice() true	OLXPMPPP
Cspice(- false	POTPOPPP
Csweet() false	UPPNQNNO
Csweet() true	ORONUNOO
Csweet(- false	QSSNQNNN
Csweet(- true	LRSPQPPP
Csweet-) true	QMLOXOOO
Csweet-- false	NPROUNOO
Cunknown1 false	bNNMOLLM
Cunknown1 true	XLNOROOO
Cunknown2 false	bMRMOLLM
Cunknown2 true	TMMPUOOO
Cunknown3 false	YTRNOKLM
Cvegetable() false	PRVNONNN
Cvegetable() true	NWPRMNNO
Cvegetable(- false	MZROMNNN
Cvegetable-) false	NNROTOOO
Cvegetable-- false	OQMOUOOO
Cyogurt() false	PXQOIPPP
Cyogurt-) false	KRRPQPPP
D#0,0005 005	YNOOMOOO
D#0.002 002	ZNNOMOOO
D#0.003 003	ZMOONOOO
D#0.004 004	XMPPMOPP
D#0.03 .03	XMOPOOOP
D#0.04 .04	XLOPOOPP
D#0/00 1/2	NNOPNURO
D#0/00 1/4	MNOPRRSO
D#0/000 /10	XNNPNOOP
D#0/002 002	WNPPNNOP
D#00 000	XMNOOQOO
D#01 #01	RMNNNURO
D#01size ize	MMOOMWTO
D#02 #02	SMNNOTRO
D#02size ize	NMOONUTO
D#03 #03	TNNNPSQO
D#03size ize	PLOPOVRP
D#04 #04	UNONPPQN
D#exact ctg	NMNNNTUQ
D#exact tkg	VOPPOMPO
D#exact tmg	XPPPPKMP
D#exact tml	MONONXRO
D#exact toz	LNOONVUN
D#unit are	ONPPPSTM
D#unit ass	POPPOTOO
D#unit ate	NOPPPNSS
D#unit box	OOPPPPUN
D#unit cup	QQOOORQO
D#unit dle	PPPPPMVN
D#unit ful	OOPPPPUN
D#unit ger	NURPRKNP
D#unit hot	ORWPOPIO
D#unit ice	POOOOSQP
D#unit ket	ROOPRMQQ
D#unit ock	UOOPONPO
D#unit oon	MMNOOWVN
D#unit oop	OOOPPWPM
D#unit pot	TTPPPJNQ
D#unit ump	OSUPONLO
D#w0 alf	QOONPRSN
D#w0 lit	KNRPNTJY
D#w0 red	KOOONTH^
D#w0 ree	RROPPLTM
D#w0 ter	UOOPOORN
D#w0 two	NOPPPPTP
D#w1 #w1	TMNNNTQO
D#w1size ize	MNNOMWTO
D#w2 few	OOPPNUPP
D#w2 w2a	OMOONWQO
D#w2size ize	MNOONVSO
D#w3 #w3	QNNNPURO
D#w5 #w5	QMOOOVOO
D#x1 #x1	OMOPNSVP
D#x2 #x2	MNOOMOWR
D#x3 #x3	OOOPMPVP
Da a	UMNNOUPN
Daexact toz	MNOOOXOO
Dasize ize	QLOONWQO
Daunit bit	WOOPPMMP
Daunit cup	NOOOOSQQ
Daunit ful	LOOOORTQ
Daunit ick	VPPPPNNO
Daunit ide	YPPPPJNP
Daunit ion	RPPPPLSP
Daunit ite	MOPPPSRO
Daunit nch	VPPPPMNP
Daunit ong	NWPPPLPP
Daunit oon	QNOOOXNO
Daunit owl	NOOOOPSR
Dchatter ach	SNNPRPPP
Dchatter ady	FUSPRPPP
Dchatter ain	XOOPJPPP
Dchatter air	LSQPPPPP
Dchatter ame	WOOPLPPP
Dchatter ana	JUSPNPPP
Dchatter and	FVSPQPPP
Dchatter ank	XLPPMPPP
Dchatter ant	XJOPOPPP
Dchatter any	OONNWPPP
Dchatter arm	KSPPRPPP
Dchatter art	ITQPQPPP
Dchatter as	WOOPLPPP
Dchatter at	XNRPHPPP
Dchatter ate	RMNOUOPP
Dchatter aze	LTPPPPPP
Dchatter by	UMOPOPPP
Dchatter cu	LTPPPPPP
Dchatter cut	JSUPOPPP
Dchatter day	RLUPNPPP
Dchatter den	LTRPMPPP
Dchatter der	WOOPKPPP
Dchatter dog	LPPPVPPP
Dchatter ead	JQRPSPPP
Dchatter eal	JOOPXPPP
Dchatter ear	RSOPLPPP
Dchatter eel	EPVRTPPP
Dchatter eft	VOOPMPPP
Dchatter ega	KUPPPPPP
Dchatter ell	IPTTPPPP
Dchatter ely	MPUPNPPP
Dchatter ery	WNNPMPPP
Dchatter ess	MOXPLPPP
Dchatter est	UKOORPPP
Dchatter ety	TLPPPPPP
Dchatter for	YMOPMPPP
Dchatter gao	JPUPRPPP
Dchatter ght	[LNPKPPP
Dchatter got	WMOPOPPP
Dchatter had	ZMOPLPPP
Dchatter has	VONPNPPP
Dchatter hat	TPPPMPPP
Dchatter hed	TMTPKPPP
Dchatter her	VMOOQPOP
Dchatter his	XIPPOPPP
Dchatter hly	OOUPMPPP
Dchatter i	YMOONOOO
Dchatter ich	UMOPQPPP
Dchatter ide	USMPLPPP
Dchatter ido	LSPPQPPP
Dchatter ile	VPOPLPPP
Dchatter ing	VKRQMOOO
Dchatter ini	LTPPPPPP
Dchatter ink	HPPPXPPP
Dchatter isa	KUPPPPPP
Dchatter ish	XKNPOPPP
Dchatter it	WONOMPOP
Dchatter its	XONPMPPP
Dchatter jju	LTPPPPPP
Dchatter kin	EOSSVPPP
Dchatter lly	VQMPLPPP
Dchatter lol	SPPPMPPP
Dchatter lub	ISPPUPPP
Dchatter mal	KRUPOPPP
Dchatter mbo	FSOPXPPP
Dchatter me	ULPPOPPP
Dchatter mer	JRTPPPPP
Dchatter mul	IYOPOPPP
Dchatter mum	UMPPOPPP
Dchatter my	XLQONOOO
Dchatter nch	VLOPPOPP
Dchatter nju	LPTPPPPP
Dchatter nty	YKNONPPP
Dchatter off	UOOPNPPP
Dchatter ola	LTPPPPPP
Dchatter old	HTQPRPPP
Dchatter ome	_KMOKOOP
Dchatter ond	RMPPRPPP
Dchatter one	NRTQLPPP
Dchatter ong	JTQPQPPP
Dchatter oop	YPPPHPPP
Dchatter ore	XLSPKPOP
Dchatter ous	VKPPPPPP
Dchatter out	YMNPMPPP
Dchatter pan	GURPSPPP
Dchatter pod	MLSPUPPP
Dchatter rgy	GRQPWPPP
Dchatter rom	TNQPOPPP
Dchatter rst	XMOPLPPP
Dchatter sed	VPNPLPPP
Dchatter sta	IOYPOPPP
Dchatter ted	XIPPPPPP
Dchatter ter	ZPNPIPPP
Dchatter to	WOMPMPPP
Dchatter too	WNOPMPPP
Dchatter ugh	WONPLPPP
Dchatter uh	VONPOPPP
Dchatter um	VMNPOPPP
Dchatter up	OONPUPPP
Dchatter ust	VPNPNPPP
Dchatter ute	KTOPQPPP
Dchatter ver	XQMPKPPP
Dchatter was	YNOPKPPP
Dchatter we	VOPPLPPP
Dchatter yle	LOOPWPPP
Dchatter ype	JPOPWPPP
Dchatter() ore	URNOONOO
Dchatter() pak	NVOOOPOO
Dchatter(- air	NVOPOPPP
Dchatter(- day	VITPMPPP
Dchatter(- eal	UNOPOPPP
Dchatter(- irl	TLPPPPPP
Dchatter(- ner	MXOPNPPP
Dchatter(- ome	MXPPLPPP
Dchatter(- ong	NRTPNPPP
Ddetail .5%	YPHPPPPP
Ddetail 1%	MQMPUPPP
Ddetail 10%	PNTPNPPP
Ddetail 2%	MOMPXPPP
Ddetail 20%	UNOPNPPP
Ddetail 3%	UNOPMPPP
Ddetail 30%	RMTPMPPP
Ddetail aby	WOLPNPPP
Ddetail ack	JQUPRPPP
Ddetail ade	VNLPQPPP
Ddetail ain	MUSPMPPP
Ddetail aky	WJQPOPPP
Ddetail alt	NQJPXPPP
Ddetail amy	QMQPQPPP
Ddetail ant	SQJPSPPP
Ddetail ark	QNNPUPPP
Ddetail arm	VOMPOPPP
Ddetail bed	POSPNPPP
Ddetail can	OTKPSPPP
Ddetail ced	LTUSKOOO
Ddetail ded	MXSPIPPP
Ddetail den	VKNQQPPP
Ddetail dry	MQSOQPOP
Ddetail eed	SROPLPPP
Ddetail ein	UKLPUPPP
Ddetail ero	QQKPTPPP
Ddetail ery	XJMPRPPP
Ddetail ese	NWLPPPPP
Ddetail ess	IPM[OPPP
Ddetail esy	TKQPQPPP
Ddetail ewy	SJTPOPPP
Ddetail fat	HQKR\\OOO
Ddetail ffy	XJPPPPPP
Ddetail gan	ISRPSOPP
Ddetail gar	IO\\ONPPP
Ddetail ght	QNMOUPPP
Ddetail hed	LVWOIPPP
Ddetail hly	TPOPMPPP
Ddetail ian	MSLPUPPP
Ddetail icy	RMQQPPPP
Ddetail ied	OUROMOOP
Ddetail iet	PQLPUPPP
Ddetail ild	KOUPQPPP
Ddetail ill	\\MKPLPPP
Ddetail ing	XIKPUPPP
Ddetail ipe	UKPPQPPP
Ddetail iry	MQNPUPPP
Ddetail ite	JRTORPOP
Ddetail ked	TQUOKOOO
Ddetail led	PRVOKOOO
Ddetail lky	WKOPPPPP
Ddetail lla	LNUPRPPP
Ddetail med	MTSONOPP
Ddetail ned	LRTPPOOO
Ddetail ngy	WJOPPPPP
Ddetail nky	SLTPLPPP
Ddetail oey	UKPPPPPP
Ddetail oky	TJSPPPPP
Ddetail old	VOPOMPPP
Ddetail ome	WJPPPPPP
Ddetail ood	PRJPTPPP
Ddetail ort	WLMPQPPP
Ddetail ory	SMPPPPPP
Ddetail ped	RTNPMPPP
Ddetail raw	LRVPNOPP
Ddetail red	PQMOTPPP
Ddetail ree	MOOTSPPP
Ddetail sed	WPROIPOP
Ddetail sic	UJPPRPPP
Ddetail ted	MTTOMOOO
Ddetail thy	WIPPPPPP
Ddetail tra	\\LKOPOOO
Ddetail ved	QQUPIPPP
Ddetail ver	^IJPOPPP
Ddetail wed	SSKOQOPP
Ddetail xed	XNNPMPPP
Ddetail zed	VMNPOPPP
Ddetail zen	LVQOPOPP
Ddetail() ain	LPUOQOOO
Ddetail() der	WMNPPOPP
Ddetail() eal	OQROQOOO
Ddetail() eet	VNVOKOOO
Ddetail() isp	TQOOPOOO
Ddetail(- den	OSSPLPPP
Ddetail(- hed	QWOOLOPP
Ddetail(- ian	PULPPPPP
Ddetail(- iry	PNKPWPPP
Ddetail(- led	PTRONOOO
Ddetail(- oft	MNUPPPPP
Ddetail(- spy	NLTRPPPP
Ddetail-- ced	PPLPVOPP
Ddetail-- ied	ORMPSPPP
Denergy rgy	OLNOMQUT
Dfigure ure	YOONQMNN
Dfood() aco	RMMPUPPP
Dfood() ady	UKPPPPPP
Dfood() agu	PLNPVPPP
Dfood() aji	NJQPWPPP
Dfood() aju	UNMPPPPP
Dfood() ake	QQKNVPOP
Dfood() aki	ITUPNPPP
Dfood() ale	QNUPMPPP
Dfood() alt	TPKQQPPP
Dfood() ang	MQUPNPPP
Dfood() ano	NXOPMPPP
Dfood() apa	SITPQPPP
Dfood() ara	ORMPRPPP
Dfood() ari	OYNPJPPP
Dfood() ash	PVLPOPPP
Dfood() asi	RWKPLPPP
Dfood() ass	JUUPMPPP
Dfood() ast	PSMORPPP
Dfood() ata	LTNPSPPP
Dfood() ate	TMSPNPPP
Dfood() ato	QLSNTOOO
Dfood() ava	KOQPUPPP
Dfood() avy	SMMPTPPP
Dfood() aya	MTQPOPPP
Dfood() bap	QYNPJPPP
Dfood() bar	QSMPPPPP
Dfood() bba	XIOPPPPP
Dfood() bby	TLPPPPPP
Dfood() bel	PTOPMPPP
Dfood() ble	PIQOWPPP
Dfood() bry	UMPPOPPP
Dfood() bun	RKROSPPP
Dfood() bzi	RJNPWPPP
Dfood() cab	XKNPPPPP
Dfood() cai	PSSPJPPP
Dfood() can	OUMPNPPP
Dfood() cao	PLVPOPPP
Dfood() cha	OUPPMPPP
Dfood() chy	TQKPPPPP
Dfood() coa	SJTPOPPP
Dfood() cob	TLOPQPPP
Dfood() dal	QWQPGPPP
Dfood() dil	PUNPMPPP
Dfood() dip	UKMPTPPP
Dfood() dka	NOUPNPPP
Dfood() dle	QNMQSPPP
Dfood() dum	PNTPNPPP
Dfood() eam	RIRQRPPP
Dfood() ean	ULOPRPPP
Dfood() eef	OMSOSPPP
Dfood() eek	OMRPSPPP
Dfood() eno	MLQTQPPP
Dfood() eok	NQUPMPPP
Dfood() erb	SJQPRPPP
Dfood() ery	ORQPOPPP
Dfood() fee	VOTNJPPP
Dfood() fta	PLTPPPPP
Dfood() gar	QLOQSPPP
Dfood() gee	NMPOVPPP
Dfood() ggi	QLVPNPPP
Dfood() gim	PXMPKPPP
Dfood() gur	NZQPHPPP
Dfood() gus	NYNPLPPP
Dfood() haa	MUMPQPPP
Dfood() han	PVLPOPPP
Dfood() hee	OTUPIPPP
Dfood() her	YJMPQPPP
Dfood() hia	QSPPLPPP
Dfood() hio	NRTPLPPP
Dfood() ian	LPQOTPPP
Dfood() ice	RQLRQOOO
Dfood() ich	QPLOUPPP
Dfood() ige	OUPPLPPP
Dfood() iki	OXNPKPPP
Dfood() ila	PPTPMPPP
Dfood() ilo	MPUPNPPP
Dfood() ine	XNJOQPPP
Dfood() ing	VIMPUOOO
Dfood() ini	LQVPNPPP
Dfood() ino	JSRPRPPP
Dfood() ion	SFTRSPPP
Dfood() ira	PUOPMPPP
Dfood() ish	VLRONPOP
Dfood() ite	MZPPIPPP
Dfood() jin	OWMPMPPP
Dfood() ket	POVPLPPP
Dfood() kki	ORLPSPPP
Dfood() kko	NWNPNPPP
Dfood() kon	PLUPOPPP
Dfood() ksu	OVKPOPPP
Dfood() lad	NQKOXPPP
Dfood() law	OUJPSPPP
Dfood() lbi	TRJPPPPP
Dfood() leh	NVOPNPPP
Dfood() lka	MXMOPPPP
Dfood() lla	LOVPQPPP
Dfood() llo	UKPPPPPP
Dfood() loo	PLSPQPPP
Dfood() low	MSSRLPPP
Dfood() lox	RSONOPPP
Dfood() mel	OMVQMPPP
Dfood() men	SISPQPPP
Dfood() mus	MVOPNPPP
Dfood() nce	RNQNQPPP
Dfood() ndi	QWIPOPPP
Dfood() ndy	SJOPTPPP
Dfood() neh	PUKPPPPP
Dfood() ney	PVOPMPPP
Dfood() nko	NLYPLPPP
Dfood() noa	NTROMPPP
Dfood() nta	MYMPMPPP
Dfood() nty	WLNPPPPP
Dfood() nut	SLTPOOOO
Dfood() oat	OJXPPPPP
Dfood() oda	QKPOUPPP
Dfood() off	KRTPOPPP
Dfood() ofu	QKTOQPPP
Dfood() ogi	MUQPMPPP
Dfood() oil	PMMRUPOP
Dfood() oky	TOKOSPPP
Dfood() oli	MYLPNPPP
Dfood() oll	VIMPTPPP
Dfood() ona	PURPIPPP
Dfood() one	LPTORPPP
Dfood() oni	NKUNUPPP
Dfood() ora	NSRPMPPP
Dfood() ori	MWQPKPPP
Dfood() ork	MMVPQPPP
Dfood() oro	UMPPNPPP
Dfood() ort	TMOPPPPP
Dfood() oth	OMPRSPPP
Dfood() oup	TLLQSPPP
Dfood() ous	NVOPNPPP
Dfood() ovy	NROSNPPP
Dfood() owl	UMNPPPPP
Dfood() own	RWKNOPPP
Dfood() peh	OLVPOPPP
Dfood() per	UKPOQPPP
Dfood() pie	TLMPTPPP
Dfood() pok	OTMPPPPP
Dfood() rak	ULPPPPPP
Dfood() ran	PVMPMPPP
Dfood() rel	PPUPLPPP
Dfood() rew	PKPPUPPP
Dfood() ria	NSOPPPPP
Dfood() rib	RKTOPPPP
Dfood() ric	QMUPLPPP
Dfood() rim	PWJPPPPP
Dfood() rin	NUUPIPPP
Dfood() rma	RKOPTPPP
Dfood() ron	UNNPPPPP
Dfood() rri	PTNPNPPP
Dfood() rzo	OONPUPPP
Dfood() sam	POWPKPPP
Dfood() sar	RJNPVPPP
Dfood() shi	NUMPQPPP
Dfood() siu	OQRPMPPP
Dfood() sli	MQQPQPPP
Dfood() soy	NPTPOPPP
Dfood() sso	MOVPNPPP
Dfood() sta	RMPOQPPP
Dfood() sty	WHOPRPPP
Dfood() sub	RJRPTPPP
Dfood() tea	UNMOQPPP
Dfood() tem	PTMPOPPP
Dfood() ter	VMOOQOOO
Dfood() tew	QMOPTPPP
Dfood() tha	NSOPOPPP
Dfood() thy	MQOPTPPP
Dfood() ton	NHVRSPPP
Dfood() tou	PUMPOPPP
Dfood() try	ONPOUPPP
Dfood() tsu	UNKPRPPP
Dfood() tta	KQQPTPPP
Dfood() tte	NQLPVPPP
Dfood() tto	HZPPOPPP
Dfood() tty	SNKPTPPP
Dfood() tzo	ONUPNPPP
Dfood() uck	ROKQSPPP
Dfood() uit	QNPNTPPP
Dfood() uji	NUOPNPPP
Dfood() uma	OVMPOPPP
Dfood() ume	PLVPNPPP
Dfood() umi	LTROOPPP
Dfood() ung	RQRPLPPP
Dfood() urg	TOKPSPPP
Dfood() urt	NTOOPPPP
Dfood() wal	NUNPNPPP
Dfood() yam	NMQPTPPP
Dfood() \u51bb\u67e0\u8336	PVMPMPPP
Dfood() \u5364\u86cb	PUNPMPPP
Dfood() \u5495\u565c\u8089	PNUPMPPP
Dfood() \u5634\u8fb9\u8089	PTNPNPPP
Dfood() \u5927\u9984\u9968	PKPPUPPP
Dfood() \u5c0f\u9f99\u867e	WKPPMPPP
Dfood() \u62cc\u996d	PUPPKPPP
Dfood() \u706b\u817f\u80a0	PULPPPPP
Dfood() \u70eb\u9752\u83dc	PVLPNPPP
Dfood() \u73cd\u73e0	PSLPQPPP
Dfood() \u7ea2\u70e7\u8089	NRSPMPPP
Dfood() \u86cb\u82b1\u6c64	PWPPIPPP
Dfood(- 196	PLNTSPPP
Dfood(- 5	VKOPPPPP
Dfood(- ach	SMLPTPPP
Dfood(- ado	OSNPQPPP
Dfood(- ala	OURPJPPP
Dfood(- alf	TMQPOPPP
Dfood(- all	NWOPLPPP
Dfood(- ana	WKNPQPPP
Dfood(- ani	PUMPOPPP
Dfood(- ara	PUMPOPPP
Dfood(- ari	PWNPKPPP
Dfood(- aya	PPQPOPPP
Dfood(- bal	PSLPRPPP
Dfood(- ber	OPMPUPPP
Dfood(- ble	MUMPSOPP
Dfood(- dar	PMNPUPPP
Dfood(- dog	PLOPVPPP
Dfood(- eal	OTLPRPPP
Dfood(- eek	MWRPKOPP
Dfood(- egg	OKPOYOOO
Dfood(- era	OYJPNPPP
Dfood(- ese	NVNOPPPP
Dfood(- ger	PMTPPPPP
Dfood(- hai	PMTPOPPP
Dfood(- ham	PMQOSPPP
Dfood(- hip	OYKPNPPP
Dfood(- hum	PTOPMPPP
Dfood(- ice	PKSPTPPP
Dfood(- ilk	QGRRTPPP
Dfood(- ime	PXMPLPPP
Dfood(- imp	OWOPLPPP
Dfood(- ine	NSNROPPP
Dfood(- int	OUPPLPPP
Dfood(- kan	PPSQLPPP
Dfood(- ket	OMOPUPPP
Dfood(- key	MTPPPPPP
Dfood(- lap	PMSPPPPP
Dfood(- lce	POTPMPPP
Dfood(- lly	QONPSPPP
Dfood(- loe	PULPPPPP
Dfood(- loo	OWLPMPPP
Dfood(- mac	PVOPKPPP
Dfood(- mau	PSMPPPPP
Dfood(- mbu	PVNPNPPP
Dfood(- ndi	OUNPNPPP
Dfood(- ndy	PUNPMPPP
Dfood(- ner	PRKPSPPP
Dfood(- nip	PTPPLPPP
Dfood(- ock	PKWPNPPP
Dfood(- ong	RRQPKPPP
Dfood(- ood	PLTPQPPP
Dfood(- oom	QIPPWPPP
Dfood(- oor	NLWPOPPP
Dfood(- ous	PIUPSPPP
Dfood(- pea	SGRPTPPP
Dfood(- rab	PPOPSPPP
Dfood(- ran	OWMPMPPP
Dfood(- rry	NOWPMPPP
Dfood(- rye	PVPPLPPP
Dfood(- sam	PUOPLPPP
Dfood(- sea	OLOPVPPP
Dfood(- tar	PULPOPPP
Dfood(- tea	MSNPQPPP
Dfood(- tta	OLNPVPPP
Dfood(- tus	PLUPOPPP
Dfood(- uck	PMTPPPPP
Dfood(- uff	PKVPPPPP
Dfood(- una	OPVPMPPP
Dfood(- ura	VHRPPPPP
Dfood(- urt	PHUPSPPP
Dfood(- wan	PWMPMPPP
Dfood(- zi	WKOPOPPP
Dfood-) aat	PRQPNPPP
Dfood-) ang	ONLPWPPP
Dfood-) ato	PTMPQPPP
Dfood-) bal	PVPPJPPP
Dfood-) ble	PSSPJPPP
Dfood-) box	UOPPMPPP
Dfood-) bun	JOSVNPPP
Dfood-) cob	ONOPUPPP
Dfood-) dal	OLLPYPPP
Dfood-) dle	NRTPMPPP
Dfood-) dry	PPYPGPPP
Dfood-) ebi	PTPPLPPP
Dfood-) een	PSUPHPPP
Dfood-) egg	PUMOQOOO
Dfood-) ice	PWPPKPPP
Dfood-) ilk	PWPOMPOO
Dfood-) ing	PMKPYPPP
Dfood-) lad	NTUPIPPP
Dfood-) lla	OOJPXPPP
Dfood-) ned	ROVPJPPP
Dfood-) ofu	PNJPYPPP
Dfood-) owl	PMLPWPPP
Dfood-) pea	OONPUPPP
Dfood-) pok	POLPVPPP
Dfood-) reo	PPUPLPPP
Dfood-) rry	PLNOXOPP
Dfood-) tea	PWOPKPPP
Dfood-) yam	PKOPVPPP
Dfood-- ant	OMNOXOOO
Dfood-- una	PSSPKPPP
Dfood-- yam	PXPPHPPP
Dfood1 ack	VOOONPOP
Dfood1 ady	MWOPNPPP
Dfood1 air	UMPPNPPP
Dfood1 are	OMVPOPPP
Dfood1 ase	UOMPPPPP
Dfood1 azy	MRUPNPPP
Dfood1 ced	TPPPLPPP
Dfood1 ear	LTSPNPPP
Dfood1 eck	LONPWPPP
Dfood1 eep	SLPPRPPP
Dfood1 ely	WPNPLPPP
Dfood1 ght	WNOOOOPO
Dfood1 ide	LPUPOPPP
Dfood1 ilt	UPOPLPPP
Dfood1 ine	VNOPNPPP
Dfood1 int	WKPPPPPP
Dfood1 ken	KSVPMPPP
Dfood1 key	OPUPMPPP
Dfood1 lat	OPUPMPPP
Dfood1 led	UPPPLPPP
Dfood1 lly	KONPXPPP
Dfood1 low	XPNPLPPP
Dfood1 lue	KSWPMPPP
Dfood1 mix	OONPUPPP
Dfood1 nch	MSSPNPPP
Dfood1 oat	WMNPNPPP
Dfood1 ool	WKOPPPPP
Dfood1 oot	HSQPUPPP
Dfood1 per	VLPPOPPP
Dfood1 ree	OLNPXPOP
Dfood1 saw	VLPPPPPP
Dfood1 sed	LOOPVPPP
Dfood1 sun	VKRPNPPP
Dfood1 une	KXPPNPPP
Dfood2 ach	UOPPMPPP
Dfood2 ade	LXPPMPPP
Dfood2 ail	UOSPIPPP
Dfood2 ala	LTPPPPPP
Dfood2 ard	OQUPKPPP
Dfood2 art	WKOPQPPP
Dfood2 ast	LOUPRPPP
Dfood2 ate	VLOPOPPP
Dfood2 ath	YOMPMPPP
Dfood2 aut	KYPPMPPP
Dfood2 bon	QMMPTPPP
Dfood2 boo	PRSPMPPP
Dfood2 con	VPOPLPPP
Dfood2 dai	VOOPLPPP
Dfood2 ead	IVPPQPPP
Dfood2 eal	HUUPPPOP
Dfood2 eat	KOPOZOOO
Dfood2 eel	MNVPOPPP
Dfood2 ent	VOLPOPPP
Dfood2 eon	OONPTPPP
Dfood2 erd	NNWPNPPP
Dfood2 est	WMNPPPPP
Dfood2 fer	MSRPOPPP
Dfood2 ged	KUNPSPPP
Dfood2 gel	JWPPPPPP
Dfood2 ger	MUOPOPPP
Dfood2 hef	UONPNPPP
Dfood2 her	WNOPMPPP
Dfood2 hiz	MPUPNPPP
Dfood2 hum	LOSSOPPP
Dfood2 ied	LVOPOPPP
Dfood2 igh	JPWOQPPP
Dfood2 ilk	LXRPKPPP
Dfood2 ing	]KMPMOPP
Dfood2 ion	IVOPRPPP
Dfood2 iry	PONPSPPP
Dfood2 ish	I[PPNOPP
Dfood2 ith	MTPPPPPP
Dfood2 ium	QOJPWPPP
Dfood2 ked	TTNPKPPP
Dfood2 ket	RLNPVPPP
Dfood2 kle	NVNPOPPP
Dfood2 let	PNLPWPPP
Dfood2 lve	UMOPPPPP
Dfood2 med	LQMPVPPP
Dfood2 nce	MTPPPPPP
Dfood2 nch	KTNPTPPP
Dfood2 nel	MNSPSPPP
Dfood2 nge	PMVPNPPP
Dfood2 non	PPMPUPPP
Dfood2 nse	VKPPPPPP
Dfood2 nut	KTRPPPPP
Dfood2 ock	RMNPSPPP
Dfood2 oll	KUPPPPPP
Dfood2 ool	[JNPOOPP
Dfood2 ort	UOPPMPPP
Dfood2 ost	KVOPPPPP
Dfood2 oud	VKPPPPPP
Dfood2 ped	QPSPMPPP
Dfood2 pig	KQTQOPPP
Dfood2 ray	RLOPSPPP
Dfood2 red	_NNPFPPP
Dfood2 ree	NOMPVPPP
Dfood2 rnt	TQLPOPPP
Dfood2 son	FWSPPPPP
Dfood2 ste	NOMPWPPP
Dfood2 ted	TLSPNPPP
Dfood2 tel	UKPPPPPP
Dfood2 ter	SLKPWPPP
Dfood2 tir	VPNPLPPP
Dfood2 ton	UNMPOPPP
Dfood2 tty	VKOPPPPP
Dfood2 uby	VMOPNPPP
Dfood2 umb	OOPNUPPP
Dfood2 ump	LNVPPPPP
Dfood2 ure	LONPYPPP
Dfood2 ust	NNOUQPPP
Dfood2 ver	RNSRKPPP
Dfood2 yer	ZOLPKPPP
Dfood3 abe	OOMPUPPP
Dfood3 ade	KQMPWPPP
Dfood3 aga	OTRPMPPP
Dfood3 ago	LOYRJPPP
Dfood3 ako	OUPPMPPP
Dfood3 ala	MLUPRPPP
Dfood3 ana	KNRPVPPP
Dfood3 ank	OONPTPPP
Dfood3 ara	RMTPNPPP
Dfood3 are	LVQPNPPP
Dfood3 ata	NURPLPPP
Dfood3 b	XJNPPPPP
Dfood3 boy	VMOPNPPP
Dfood3 bra	OOTPNPPP
Dfood3 cat	LSUPLPPP
Dfood3 chi	QQTPJPPP
Dfood3 d	XLNPOPPP
Dfood3 dan	MNVPOPPP
Dfood3 day	YLNPOPPP
Dfood3 dr	TLPPPPPP
Dfood3 e	WOMOOPOP
Dfood3 eek	JNYPPPPP
Dfood3 eep	OWNPLPPP
Dfood3 egi	LPUPOPPP
Dfood3 eme	OKQPWPPP
Dfood3 fal	POUPLPPP
Dfood3 gia	UONPNPPP
Dfood3 hee	PPMPTPPP
Dfood3 hoi	NVNPOPPP
Dfood3 ian	QTMOOPPP
Dfood3 iao	VMNPOPPP
Dfood3 ict	ULOPPPPP
Dfood3 ing	OMMPXPPP
Dfood3 ise	NVNQLPPP
Dfood3 ish	FTVPPPPP
Dfood3 ite	OZLPKPPP
Dfood3 ito	NNVRMPPP
Dfood3 jo	UOMPOPPP
Dfood3 kat	XNLPOPPP
Dfood3 kon	NNXPLPPP
Dfood3 kum	MSUPLPPP
Dfood3 lce	OOLPWPPP
Dfood3 let	NQVPLPPP
Dfood3 lin	UOPPLPPP
Dfood3 lla	NRTOMPPP
Dfood3 lle	LXNPOPPP
Dfood3 lou	PPMPSPPP
Dfood3 m	\\NMPJPPP
Dfood3 mei	XNMPNPPP
Dfood3 mme	NXNPMPPP
Dfood3 mon	TLPPPPPP
Dfood3 mr	UKPPPPPP
Dfood3 mrs	WKOPPPPP
Dfood3 nna	TNNPPPPP
Dfood3 nne	UMOPOPPP
Dfood3 nog	IWPPPPPP
Dfood3 nos	UMNPQPPP
Dfood3 nse	TLPPPPPP
Dfood3 oco	WJLPTPPP
Dfood3 oji	POVPLPPP
Dfood3 one	LLQPXPPP
Dfood3 ous	POUPMPPP
Dfood3 p	VLOPPPPP
Dfood3 rah	PPMPSPPP
Dfood3 rna	MSMPTPPP
Dfood3 ron	ONUPOPPP
Dfood3 rte	NNUPOPPP
Dfood3 rto	NPNPUPPP
Dfood3 san	UMMPQPPP
Dfood3 sar	RLVPLPPP
Dfood3 set	KTRPOPPP
Dfood3 shi	POMPTPPP
Dfood3 sin	PONPTPPP
Dfood3 ssy	UPLPOPPP
Dfood3 st	TMNPQPPP
Dfood3 su	LWNPPPPP
Dfood3 t	VLOPPPPP
Dfood3 tit	PVOPKPPP
Dfood3 tra	ONLPXPPP
Dfood3 uni	VLNPPPPP
Dfood3 wan	KPVPOPPP
Dfood3 wth	VNOPMPPP
Dfood3 \u83dc	LQPPTPPP
Dmeasure all	LOOOKSVS
Dmeasure ash	PROPJUOP
Dmeasure ate	PPOPTNNR
Dmeasure bag	RNNPKUTO
Dmeasure bar	PTOPXKKO
Dmeasure bed	YOOPONMO
Dmeasure big	TNOPOKUP
Dmeasure bit	UOOQPPMO
Dmeasure ble	VNPPOMPO
Dmeasure box	PQOPSRMO
Dmeasure can	ULOPMRRO
Dmeasure cup	ONOPTROP
Dmeasure der	XOOPOKNQ
Dmeasure eaf	PTRPPMMO
Dmeasure ear	QOOPTSKO
Dmeasure eet	MSOPQOPP
Dmeasure ful	POPPLWPP
Dmeasure hin	RRUPSJMO
Dmeasure hot	QPOPVNMP
Dmeasure ice	JNOPTSTO
Dmeasure ick	RQVPQJMO
Dmeasure ide	VNQOOONP
Dmeasure ing	ONOPUPPO
Dmeasure ini	KSVPKOSO
Dmeasure iny	VONPMPPP
Dmeasure ion	LOPPPQTP
Dmeasure ium	NORPLSSO
Dmeasure l	VNOPKPSO
Dmeasure lar	LRUPKNSP
Dmeasure let	MPTPSOMP
Dmeasure mbo	OSSPQJPP
Dmeasure nch	OQNPMOXO
Dmeasure nde	MOOPMTTP
Dmeasure ner	VOOPLSNO
Dmeasure nti	NNPPMUSP
Dmeasure oaf	OPPPUNNP
Dmeasure ole	QRROPLQO
Dmeasure oon	PONOMWPO
Dmeasure oop	MOOPOSTP
Dmeasure ove	MPXPMOPP
Dmeasure ped	XPPPLPMP
Dmeasure pot	PNNPURNO
Dmeasure rge	KSPPLPSS
Dmeasure rip	SOMPTPNO
Dmeasure rop	QPOPTNNP
Dmeasure tle	VNNPOPPO
Dmeasure ube	VONPQOMO
Dmeasure uch	TOOPUNLP
Dmeasure unk	TOOPSNMP
Dmeasure vel	TOUPPLMP
Dmeasure() owl	PMNORRRP
Dmeasure() wer	UPPPLPPP
Dmeasure(- ger	OQSPOPPP
Dmeasure(- ide	OUMPOPPP
Dmeasure(- ini	OUKPSOOO
Dmeasure(- pot	NUQPNPPP
Dmilk(- oat	NVOOPOOO
Dmilk-) ilk	OOOOVOOO
Dseller ald	OOPPTPPP
Dseller amy	VMOPOPPP
Dseller ndi	LVPPOPPP
Dseller tco	VJPPPPPP
Dseller tle	NLSPTPPP
Dseller(- ood	VJPPQPPP
Dunknown1 aid	WNPPLPPP
Dunknown1 awn	KVPPPPPP
Dunknown1 ess	MTPPPPPP
Dunknown1 ide	VOOPKPPP
Dunknown1 ing	]MNOJOOO
Dunknown1 ion	JRPPUPPP
Dunknown1 no	VPPOOOOO
Dunknown1 old	UPOPMPPP
Dunknown1 oss	TPPPLPPP
Dunknown1 per	LTPPPPPP
Dunknown1 rch	LPPPTPPP
Dunknown1 ual	ULPPPPPP
Dunknown1 ure	MPPPTPPP
Dunknown1 ute	TPPPMPPP
Dunknown1 ved	TPOPOPPP
Dunknown2 ack	MPPPTPPP
Dunknown2 ale	KPVPPPPP
Dunknown2 ber	WMLPPPPP
Dunknown2 bly	VMOPOPPP
Dunknown2 bob	LSPPRPPP
Dunknown2 bra	LUPPPPPP
Dunknown2 ced	MPPPTPPP
Dunknown2 cox	KRSPPPPP
Dunknown2 ded	YNNPMPPP
Dunknown2 dle	XNOPLPPP
Dunknown2 eat	TOSPJPPP
Dunknown2 efy	LTPPQPPP
Dunknown2 ent	XNNPNPPP
Dunknown2 ged	OTQPNPPP
Dunknown2 ght	XONPLPPP
Dunknown2 hed	\\MNPIPPP
Dunknown2 ial	KUPPPPPP
Dunknown2 igh	MPPPTPPP
Dunknown2 ine	LRNPUPPP
Dunknown2 ing	YOPOLOOO
Dunknown2 iny	VMNPPPPP
Dunknown2 ity	KUPPPPPP
Dunknown2 ked	RQRPLPPP
Dunknown2 led	ZNMONOOO
Dunknown2 let	KPPPUPPP
Dunknown2 med	UPOPMPPP
Dunknown2 mel	KUPPPPPP
Dunknown2 nus	ZONPKPPP
Dunknown2 oud	TONPOPPP
Dunknown2 ped	WPPPKPPP
Dunknown2 red	ROQPOOOP
Dunknown2 sed	UORPKPPP
Dunknown2 tly	MMVPPPPP
Dunknown2 urf	JTPPSPPP
Dunknown2 ved	UOOPNPPP
Dunknown2 ver	LRTPOPPP
Dunknown2 wer	MOOPUPPP
Dunknown2 zed	VPOPKPPP
Dunknown3 aca	MMUPQPPP
Dunknown3 adi	STOPKPPP
Dunknown3 ado	LPPPTPPP
Dunknown3 agi	ULPPPPPP
Dunknown3 aka	YONPKPPP
Dunknown3 ama	JTSPOPPP
Dunknown3 and	MLXPPPPP
Dunknown3 ang	MOWPNPPP
Dunknown3 ara	KVPPOPPP
Dunknown3 ase	KNOPYPPP
Dunknown3 ast	UKPPPPPP
Dunknown3 ata	LTMPSPPP
Dunknown3 ate	TMQPOPPP
Dunknown3 aut	NLYPNPPP
Dunknown3 ave	UNOPNPPP
Dunknown3 aya	WMNPNPPP
Dunknown3 bed	UPOPLPPP
Dunknown3 bja	OMUPPPPP
Dunknown3 cai	JWPPPPPP
Dunknown3 chi	IYPPOPPP
Dunknown3 cik	MWOPMPPP
Dunknown3 dgy	TMPPPPPP
Dunknown3 dnt	]KMOMPPP
Dunknown3 ea	TLPPPPPP
Dunknown3 eby	MSPPPPPP
Dunknown3 eld	XOOPKPPP
Dunknown3 ena	SMPPPPPP
Dunknown3 ent	ULOPPPPP
Dunknown3 ess	YKOPOPPP
Dunknown3 fel	IYPPOPPP
Dunknown3 frm	VONPNPPP
Dunknown3 ful	WIPPPPPP
Dunknown3 gan	KRPPTPPP
Dunknown3 gen	KVPPPPPP
Dunknown3 gly	WKPPOPPP
Dunknown3 han	IVPPRPPP
Dunknown3 hew	MTPPPPPP
Dunknown3 hl	NTOPPPPP
Dunknown3 hur	UKPPPPPP
Dunknown3 ibe	MPMPWPPP
Dunknown3 ica	JUQPQPPP
Dunknown3 ich	HTPPUPPP
Dunknown3 ido	LWOPOPPP
Dunknown3 ie	VNOPMPPP
Dunknown3 imo	LSRPOPPP
Dunknown3 inc	UOOPMPPP
Dunknown3 ine	UNNPPPPP
Dunknown3 ing	WPNPMPPP
Dunknown3 ise	NTQPMPPP
Dunknown3 iso	IURPPPPP
Dunknown3 ita	JUPPRPPP
Dunknown3 ito	HYPPOPPP
Dunknown3 iya	ULPPPPPP
Dunknown3 jan	SONPPPPP
Dunknown3 kan	ULPPPPPP
Dunknown3 ker	LSPPQPPP
Dunknown3 kgo	OMTPPPPP
Dunknown3 kin	UKPPPPPP
Dunknown3 kit	PMOPTPPP
Dunknown3 lpi	MTPPPPPP
Dunknown3 lsi	ONRPQPPP
Dunknown3 med	VLNPPPPP
Dunknown3 men	LURPNPPP
Dunknown3 moy	OTOPNPPP
Dunknown3 mrt	RPOPPPPP
Dunknown3 nah	VLNPPPPP
Dunknown3 ncl	VOOPMPPP
Dunknown3 ndo	OTNPOPPP
Dunknown3 nja	LQSPPPPP
Dunknown3 nma	MNVPNPPP
Dunknown3 nt	UPLPOPPP
Dunknown3 oct	SNPPOPPP
Dunknown3 ofu	KVPPPPPP
Dunknown3 oga	NUPPMPPP
Dunknown3 ole	JPVPPPPP
Dunknown3 oli	SSJPPPPP
Dunknown3 ong	JVOPRPPP
Dunknown3 ood	ULOPQPPP
Dunknown3 ory	WIPPPPPP
Dunknown3 osa	LVOPNPPP
Dunknown3 oux	LPUPPPPP
Dunknown3 own	VONPNPPP
Dunknown3 owy	WJOPOPPP
Dunknown3 pms	UKPPPPPP
Dunknown3 pot	KUPPPPPP
Dunknown3 ppa	VJNPRPPP
Dunknown3 rba	JSRPPPPP
Dunknown3 rm	UPMPNPPP
Dunknown3 rof	TLPPPPPP
Dunknown3 rry	NTNPPPPP
Dunknown3 s	VMPPNPPP
Dunknown3 shi	JTTPOPPP
Dunknown3 sir	NQUPLPPP
Dunknown3 ted	TLPPPPPP
Dunknown3 tel	NTRPLPPP
Dunknown3 ten	MMWPOPPP
Dunknown3 tho	UOPPMPPP
Dunknown3 tik	KRPPSPPP
Dunknown3 ton	UNNPPPPP
Dunknown3 top	YLOPLPPP
Dunknown3 uad	LPTPQPPP
Dunknown3 uke	JYOPOPPP
Dunknown3 uro	TOOPNPPP
Dunknown3 ver	TLPPPPPP
Dunknown3 wfh	VNNPNPPP
Dunknown3 wiv	UNOPNPPP
Dunknown3 y	VPLPNPPP
Dunknown3 zme	NUOPOPPP
Dunknown3 \u3083\u3063\u305f	UOPPLPPP
Dunknown3 \u4e1d	MONPUPPP
Dunknown3 \u4e8b\u7ed9	VKPPPPPP
Dunknown3 \u4ed4\u7fc5	NOOPTPPP
Dunknown3 \u5473	MPKPXPPP
Dunknown3 \u5473\u589e	MTOPPPPP
Dunknown3 \u591c	VJPPPPPP
Dunknown3 \u5947\u4e9a\u7c7d	NOVPNPPP
Dunknown3 \u5976	LPOSSPPP
Dunknown3 \u5988\u5988	UKPPPPPP
Dunknown3 \u663c	UKPPPPPP
Dunknown3 \u7c89	MOPOUPPP
Dunknown3 \u8150\u76ae	OPTPMPPP
Dunknown3 \u81b3	TOOPPPPP
Dunknown3 \u8584\u8106	MPSSNPPP
Dunknown3 \u8d70	UOOPMPPP
Dunknown3 \u8d70\u8471	LOOWNPPP
Dunknown3 \u91cc	XNNPLPPP
Dunknown3 \u98df\u5497	VNOPMPPP
Dunknown3 \u9985	VONPMPPP
Dunknown3 \u9999	LPPTPPPP
Dunknown3 \u9ed1	KUPPPPPP
Dunknown3 \ub9db	MPLPWPPP
E #0.002	YNOOMOOO
E #0.003	XMOPNOOP
E #0.004	XMPPMOPP
E #0.03	WMOPOOOP
E #0.04	WLPPOOPP
E #0/001	cDOOOMOO
E #0/002	WNPPNNOP
E #01	SNPONOTP
E #01size	NMPPNSUP
E #02size	NMOPNUTP
E #exactg	PNOOOOVQ
E #exactmg	WPPPPLMP
E #unitblock	UOOPPMPO
E #unitbowl	PPOPOQLU
E #unitbox	OOPPPOUN
E #unitfinger	OUPPRKOP
E #unithandful	OPPPPLWN
E #unitladle	PPPPPMTP
E #unitplate	NOPPPNYN
E #unitpot	PTPPPLNR
E #unitpump	PTVPOLLP
E #unitscoop	OOOPPUPN
E #unitshot	ORWPPOJO
E #unitstick	ONPPPPSP
E #w0half	QPQOQMTM
E #w0shared	LOOPNVHZ
E #w0sizehalf	NMOONRVO
E #w0split	KMOPNXJY
E #w0three	RROPPLUL
E #w1	TMOOOOTP
E #w1size	NNPPNTSP
E #w2few	OOPPNTPP
E #w5	SLPPPSOO
E #x1	OMOPNSVP
E #x2	MOOOMOWR
E #x3	OOOPMPVP
E 10%	PNTPNPPP
E 3%	UNOPMPPP
E 30%	RMTPMPPP
E 4.5%	UPMPNPPP
E 5	UKPPPPPP
E 50%	VKRPMPPP
E aam	SJOPTPPP
E across	TPPPMPPP
E actual	ULPPPPPP
E after	TSOPJPPP
E again	SPPPMPPP
E air	KVQPNPPP
E aka	YONPKPPP
E alcohol	LRPSPPPP
E americano	MVOPNPPP
E amul	KVPPPPPP
E angel	KRSPPPPP
E animal	LTSPMPPP
E anko	PNUPLPPP
E apple	QRNOQPPP
E applesauce	PSNPOPPP
E around	VPOPKPPP
E arugula	RVNPJPPP
E asparagus	NYMPLPPP
E at	\`NLPGPPP
E ate	WLPPMPPP
E aunitbit	TPPPPPNP
E aunitbite	MPPPPSRO
E aunitportion	RPPPPLSP
E aunitside	XPPPPKNO
E aunitstick	VPPPPMNO
E ayran	PUOPMPPP
E b	WJOPPPPP
E badam	PNNPTPPP
E bag	QNOPMTRO
E baguette	PKQPUPPP
E bak	NMNPWPPP
E baked	UQKOSOOO
E bakery	TNKPSPPP
E bakewell	POUPLPPP
E ball	POOPTQNP
E bamboo	NOWPLPPP
E bangkit	MOOPUPPP
E bao	PQKPSPPP
E bar	RQNPXNKP
E bara	OLVPOPPP
E barbecue	OPNPTPPP
E barista	KOVPOPPP
E based	MOOPUPPP
E batter	TOLPPPPP
E battered	KNXPPPPP
E beancurd	OLRPTPPP
E beansprout	OTQPLPPP
E beef	NMROUPPP
E beefy	LTPPQPPP
E been	IOUPSPPP
E beer	NTLPSPPP
E before	WOOPKPPP
E benedict	TLPPQPPP
E berry	ONUPOPPP
E between	YPOPHPPP
E bfast	UKPPPPPP
E bhaat	PSRPKPPP
E bit	ROORSNMO
E bite	SPOPSLMP
E bitter	RIUPPPPP
E blitzed	UPOPLPPP
E blood	SJQOTPPP
E blueberry	PQTPKPPP
E boat	WMNPNPPP
E bob	KSPPRPPP
E bodega	KUPPPPPP
E bone	ESTRRPPP
E boost	KVOPPPPP
E boston	PNTPNPPP
E bottle	MNNPQUSP
E bowl	PMMNUQQP
E box	OPOPVPMO
E brain	VLPPOPPP
E brand	KSPPSPPP
E brandy	TLRPOPPP
E bread	ROKPTPPP
E breadstick	OUOPMPPP
E brew	PKPPUPPP
E brewed	\\KKPMPPP
E brioch	NNOPVPPP
E brisket	OQTPLPPP
E broth	RNINYPPP
E brunch	VLPPNPPP
E built	UPOPLPPP
E bulgogi	NSTPKPPP
E bulgur	OXMPKPPP
E bun	OLPQTPPP
E bundle	UMOPPPPP
E burdock	OOUPLPPP
E burger	SKMPVPPP
E burnt	SOOPOPPP
E burrito	QMOPSPPP
E butatama	LQTPOPPP
E buttered	NTPPOPPP
E buttermilk	NWOPMPPP
E by	UMOPOPPP
E cacik	NVOPMPPP
E caffeine	VMOOPPPP
E cake	LPJPZPPP
E camel	KUPPPPPP
E campari	PSQPLPPP
E candy	UJOPSPPP
E canned	NSUPKPPP
E caper	PUMPNPPP
E caramelised	TLPPPPPP
E carrot	TLTONPPP
E casserole	KNRPUPPP
E celestial	KUPPPPPP
E chana	NTMPQPPP
E charsiu	OTQPKPPP
E chee	PPMPTPPP
E cheese	NRUPLPPP
E cheesecake	SLMPUPPP
E cheong	OOLPVPPP
E chestnut	MRPPQPPP
E chicken	MNOOXOOP
E chinese	NVMPOPPP
E chip	SMJPVPPP
E chipotle	NNTPQPPP
E chippy	KUPPPPPP
E chocolate	OPVPLPPP
E chundo	LUPPPPPP
E chunk	MPPPWPMP
E chunky	OPUPLPPP
E cilantro	LNRWMPPP
E classic	SKPPRPPP
E clear	MPTPOPPP
E clementine	NVNPNPPP
E cloud	ULPPPPPP
E club	JRPPTPPP
E coated	VOLPPPPP
E cob	VMOPNPPP
E cobra	LUPPPPPP
E cocktail	VJOPRPPP
E cocoa	SJSPOPPP
E coleslaw	OXMPLPPP
E combo	FSOPXPPP
E compose	LTPPPPPP
E con	VPOPLPPP
E congee	OMOPVPPP
E cooky	QMOOUPPP
E cool	UKQPPPPP
E cornbread	PQTPKPPP
E costco	TLPPPPPP
E cox	KRSPPPPP
E crabby	SMPPPPPP
E cracked	WNNPMPPP
E cracker	OGRPXPPP
E crackling	VMNPOPPP
E creme	QLLPXPPP
E crepe	KQROSPPP
E crisp	SMNOUOOO
E crispy	HRMSWPPP
E croissant	KROPUPPP
E crumb	PONNUPPP
E crunch	ONNPVPPP
E crunchy	QUMPNPOP
E crushed	OVNPNPPP
E crust	RNMPTPOO
E cu	LTPPPPPP
E cup	MOOPUQOP
E curry	NNLQXPPP
E cutting	WJOPPPPP
E dabba	XIPPPPPP
E dahi	SPRPKPPP
E dai	VOOPLPPP
E dal	NUPPMPPP
E danmuji	NVNPOPPP
E dark	LSPPRPPP
E date	ZIMPQPPP
E deep	VJPPPPPP
E diced	LTOPQPPP
E didnt	XNOPLPPP
E diet	SSPOKPPP
E diluted	UPRPIPPP
E dip	UHMPUPPP
E dog	JOPPWPPP
E donne	UMOPOPPP
E dosa	LSMPTPPP
E double	KOUPRPPP
E dough	KSPOSPPP
E drained	KOVPOPPP
E dressed	WMNPNPPP
E drink	KNONYPPP
E drop	POOPUNNP
E dry	NOXOMPPP
E duck	RPHQUPPP
E dumpling	QOJPVPPP
E durian	LPOPUPPP
E during	TPPPMPPP
E ea	TLPPPPPP
E each	VNOPOPPP
E edam	PJVPPPPP
E edamame	OTMPPPPP
E edition	JPPPVPPP
E eel	KPUPPPPP
E eggnog	JVPPPPPP
E elevense	TLPPPPPP
E enchilada	RMMPTPPP
E energy	MMOOPOSV
E enrobed	XMOPLPPP
E ezme	NUOPOPPP
E farm	KSPPRPPP
E filled	UONPOPPP
E fillet	NQNPWPMP
E filling	WONPNPOO
E first	WMPPMPPP
E fish	SKOOTPPP
E fishball	NRUPLPPP
E fishbowl	UMNPPPPP
E fishcake	MTPPOPPP
E flake	PONPTPPP
E flaky	ULPPPPPP
E flavored	SNHPXPPP
E flour	PKRPUPPP
E fluffy	TLPPPPPP
E folded	UPOPMPPP
E for	\\MOPIPPP
E fortune	KWPPPPPP
E frappuccino	NKNPXPPP
E free	TKOPSPPP
E fresh	KRTPPPPP
E friday	UMPPMPPP
E fried	RRLQROOO
E frijole	JPVPPPPP
E frite	PSOPNPPP
E frittata	MOOPUPPP
E fritter	NPLPWPPP
E frm	VONPNPPP
E from	gMLOBPOP
E frothy	TLPPPPPP
E fry	MOPOUPPP
E g	LSPPQORP
E ganach	NPMPUPPP
E gao	KPVPPPPP
E garam	WMPPLPPP
E garden	KSRPQPPP
E garlic	QTQOLPOP
E gate	VLPPOPPP
E genmaicha	PUMPOPPP
E gingerbread	LSPPQPPP
E girl	QLPPRPPP
E gizzard	MRTPLPPP
E gnocchi	OKOPWPPP
E go	PLPPTPPP
E gochujang	PMUPOPPP
E goddess	OPMPTPPP
E goji	PPUPKPPP
E gomen	LURPNPPP
E goreng	NNNPVPPP
E got	TMOPOPPP
E grand	JUPPQPPP
E grande	NOPPMURP
E graze	LTPPPPPP
E green	PLQOWOOO
E guacamole	MVTPJPPP
E guava	MONPWPPP
E gujju	LTPPPPPP
E had	XMOPLPPP
E hair	UMPPOPPP
E half	TKPPQPPP
E halfsugar	KPXPMPPP
E halloumi	MOSORPPP
E handful	NOPPKUSP
E hangover	VPMPLPPP
E harmless	MTPPPPPP
E has	UOOPMPPP
E hazelnut	ORTPLPPP
E head	POOPWNNP
E heaped	XPPPLPMP
E hemp	MVOPNPPP
E herb	RMTPNPPP
E hint	PWPPNLPP
E hl	NTOPPPPP
E hoesik	TLPPPPPP
E hokkaido	LSPPQPPP
E home	OVPPLPPP
E homemade	YLPPKPPP
E honey	RMSQMPPP
E hong	MTPPPPPP
E horseradish	PWOPKPPP
E hotdog	MSOOQPPP
E hummus	NTOPOPPP
E ice	RNLPTPPP
E icecream	RMONTPPP
E ie	VNOPMPPP
E inc	UOOPMPPP
E incl	VOOPMPPP
E included	UPPPKPPP
E indian	VNLPPPPP
E innocent	LXPPMPPP
E inside	RTOPKPPP
E intestine	OPVQKPPP
E italian	MRLPVPPP
E itsu	LTPPPPPP
E jacket	OKOPWPPP
E jalapeno	OKRRRPPP
E jalebi	NVPPMPPP
E jam	RQKNUPPP
E jar	NTOPSMPP
E jeonju	LPTPPPPP
E jerseymike	SMPPPPPP
E juice	SMJQUPPP
E juicy	WLNPPPPP
E jumbo	QSRPQJOP
E jumeokbap	PTPPLPPP
E kala	PPVPKPPP
E kangkong	PTPPLPPP
E kaofu	KVPPPPPP
E karak	ULPPPPPP
E katsu	MOMPWPPP
E kena	SMPPPPPP
E kenduri	UNOPNPPP
E kernel	MNSPRPPP
E key	OOTPNPPP
E khichdi	PLOPUPPP
E kinako	PTPPMPPP
E king	OMPPTPPP
E kingfish	MOUPNPPP
E kofta	OMTPPPPP
E konbini	LTPPPPPP
E krispykreme	HZPPPOPP
E l	ONOPKSUP
E lady	NUOPNPPP
E lard	KTOQPPPP
E large	MTQPJPSR
E lasagna	HTOPUPPP
E latte	PPNOTPOP
E lavender	QMPPSPPP
E layer	VONPMPPP
E layered	WPOPLPPP
E layover	TLPPPPPP
E leaf	STOPQMMP
E leftover	ZJMPOPPP
E lemon	SMQPPPPP
E lemonade	QMOPTPPP
E lentil	MNRPSPPP
E less	KPYPLPPP
E lettuce	OLTPRPPP
E level	TOUPPLMP
E life	VLOPPPPP
E loaf	OPPPUNNP
E lol	SPPPMPPP
E long	NRSPNPPP
E lotus	OOVPMPPP
E lou	PPMPSPPP
E louisa	KUPPPPPP
E lowsugar	KPXPNPPP
E lunch	TLOPROPP
E lychee	PQUPKPPP
E m	VOOPLPPP
E mackerel	PQTPLPPP
E made	TMRPNPPP
E malantou	PTOPMPPP
E mandarin	NWNPNPPP
E manner	KUPPPPPP
E march	LPPPTPPP
E margherita	NNPPTPPP
E marigold	JVPPPPPP
E marinated	SOOPOPPP
E marmite	PTPPLPPP
E marshmallow	LTRPNPPP
E martini	ONNPUPPP
E masala	NPMPUPPP
E mashed	VQKPOPPP
E masin	PONPTPPP
E matcha	NKWPPPPP
E mate	KPPPVPPP
E matzo	ONUPNPPP
E mayonnaise	PLMQVPPP
E mcdonald	QMPPSPPP
E meal	NLOPWPPP
E medium	MQUPJQSO
E mei	UPMPOPPP
E melted	QTOPMPPP
E merah	PPMPTPPP
E microwave	KUPPRPPP
E microwaved	UNOPNPPP
E mild	KOWPNPPP
E milk	OKPQWOOO
E milo	PTOPNPPP
E minced	MQRPQPPP
E mini	MTRPLPQO
E minus	XOOPKPPP
E mix	LONPWPPP
E mixed	WLMPPPPP
E mochi	QKQPTPPP
E momo	SLTPMPPP
E mon	TLPPPPPP
E moong	MQVPLPPP
E more	RLTPOPPP
E moriawase	KOOPWPPP
E mr	UKPPPPPP
E mtr	NTPPOPPP
E muffin	NNNPUPPP
E mugful	ULPPPPPP
E mum	SMPPPPPP
E munchy	TLPPPPPP
E muscat	NOWPLPPP
E mustard	SQQPLPPP
E naan	OTLPQPPP
E nana	KSSPOPPP
E napa	PMUPNPPP
E nasi	NXMPNPPP
E natto	MVOPNPPP
E nduja	POLPUPPP
E near	VOOPMPPP
E nectarine	PTMPNPPP
E negi	LTQPOPPP
E nest	ZJNPOPPP
E nip	UKPPPPPP
E no	WRPOMONO
E noodle	OMMQVPPP
E noryangjin	VPLPNPPP
E nos	VLOPOPPP
E not	VNOPNOPP
E nothing	TPOPMPPP
E oat	NOSOTOOO
E oatcake	OUMPPPPP
E oatmeal	LONPXPPP
E off	UOOPNPPP
E offal	POUPLPPP
E office	VKPPOPPP
E old	JRPPTPPP
E omelette	MRKPUPPP
E onion	PTRQKPPP
E order	WOOPOLOR
E oroshi	POMPTPPP
E orzo	PKOPVPPP
E other	MPPPSPPP
E out	UNPPMPPP
E over	RQSPJPPP
E overnight	ULMPSPPP
E p	SMOPQPPP
E pagi	ULPPPPPP
E pan	HUPPSPPP
E panini	PKNPWPPP
E papaya	LVMPQPPP
E pasta	MOQPTPPP
E paste	NOMPWPPP
E pastry	QOMPTPPP
E patty	PNLPVPPP
E payday	UMOPOPPP
E pea	VJMOTPPP
E peanut	RJUPPPPP
E peel	LPORSPPP
E pepper	QSJPSPPP
E pepperoni	NOVPMPPP
E perinaise	MVOPMPPP
E petit	PVOPKPPP
E phulka	MVNOPPPP
E pickle	OVMSKPPP
E pickled	LQUPOPPP
E pie	SLLOVPPP
E pig	LTQQNPPP
E pillowy	UMOPOPPP
E pink	KQUPOPPP
E pistachio	PRTPKPPP
E pizza	WGRPRPPP
E plain	LSWPLPPP
E plate	PPOPTNNR
E poached	NUQPNPPP
E pod	RKNPVPPP
E point	WKPPPPPP
E pok	POKPWPPP
E polenta	NVOPMPPP
E pomegranate	OSRPLPPP
E popcorn	KTQPQPPP
E popper	OUOPNPPP
E port	TMPPPPPP
E portion	LOPPPQTP
E pot	MQOPVONO
E pouch	OOPPURLP
E powder	MMRPTPPP
E prof	TLPPPPPP
E protein	QMJO[OPP
E puff	NOMPVPPP
E pulled	VOLPOPPP
E puree	NOMPVPPP
E quad	LPTPQPPP
E quartersugar	MOXPLPPP
E quest	MTPPPPPP
E rabe	OPNPTPPP
E ragu	PNMPUPPP
E ramekin	UKPPPPPP
E rasam	PTRPKPPP
E rasher	XIPPPPPP
E ratatouille	LWNPOPPP
E rather	UPPPLPPP
E raw	MPXPMOPP
E reading	TMPPOPPP
E ready	OTOPNPPP
E reduced	TPPPLPPP
E regular	NOTPKQSP
E removed	LPPPUPPP
E restaurant	WONPMPPP
E rib	RMTONPPP
E ribbon	QMMPTPPP
E rigatoni	PLOPVPPP
E ring	PPPPUNNP
E rioja	PMMPVPPP
E ripe	UMMPRPPP
E rm	UPMPNPPP
E roasted	NRNPSPPP
E rokeby	LTPPPPPP
E roll	WILPTPPP
E rolled	YLMPOPPP
E romaine	YLNPMPPP
E rutabaga	OQSPNPPP
E rye	QTOPMPPP
E s	SOPPNPPP
E sabzi	RJPPUPPP
E saffola	LTPPPPPP
E sago	MPURLPPP
E sahur	UKPPPPPP
E salad	NKNO[PPP
E salami	OVNPMPPP
E salted	NLPPWPPP
E saltine	OTOPOPPP
E sambal	OSRPLPPP
E san	UMMPQPPP
E sandwich	NOMOWPPP
E sangria	NRPPPPPP
E satsuma	PUMPOPPP
E sauce	QMJPXPPP
E sauerkraut	MVRPKPPP
E sausage	ONPOUPPP
E sauteed	RTMPNPPP
E saw	VLPPPPPP
E schmear	UKPPPPPP
E schooner	OOPPMUPP
E scoop	MNRPOQTP
E scooped	QQTPKPPP
E scroll	KUPPPPPP
E seared	KTPPQPPP
E seasoning	MOOPUPPP
E second	RMPPRPPP
E seed	VJIPWPPP
E semi	MOUPOPPP
E separately	UPPPLPPP
E serving	ONPPPUOP
E sesame	PLRPSPPP
E set	QMNPUPPP
E sev	OMXQKPPP
E shady	UKPPPPPP
E shake	PJMOZPPP
E shank	PPKPVPPP
E shaved	PTOPNPPP
E sheet	MSOPSOPP
E shell	JPNTUPPP
E shihlin	UOPPLPPP
E shio	OSSPKPPP
E short	WJOPPPPP
E shot	QPOPVNMP
E simmered	[ONPIPPP
E sixinch	NQOPMOUP
E skewer	WOPPKPPP
E skin	JOMPZPPP
E skinless	LOL\\MPPP
E skinon	NPVPLPPP
E skipped	VNOPMPPP
E sleigh	MPPPTPPP
E slice	JMOPTSTO
E sliced	NTMPRPPP
E small	ROPPISSP
E smashed	NVPPMPPP
E smoothy	NNOPUPPP
E soaked	XPLPMPPP
E soda	OPNQSPPP
E soup	SKOOTPPP
E sourdough	QVPPJPPP
E southern	KUPPPPPP
E sparkling	MSLPTPPP
E spice	UNOPNPPP
E spiced	VJOPPPPP
E spicy	JPTQRPPP
E spider	MSPPPPPP
E splash	PPPPJWPP
E spray	ULOPPPPP
E squash	SLNPTPPP
E squeezed	VOMPOPPP
E squid	VJQPOPPP
E st	TMNPQPPP
E steak	QNLPVPPP
E steamed	OTPPNPPP
E steaming	VJPPPPPP
E stew	OKOPWPPP
E stick	SONPTPLP
E still	WMNPNPPP
E stir	VPNPLPPP
E stomach	TPPPMPPP
E strawberry	MOTPQPPP
E strip	NONPTSNO
E stroopwafel	IYPPOPPP
E stuffing	RRPPLPPP
E style	MOOPVPPP
E subway	KVPPPPPP
E sugar	RLNQSPPP
E sugarfree	HQVUMPPP
E sunday	VLOPOPPP
E sunny	MWMPPPPP
E super	LSPPQPPP
E supper	VNPPLPPP
E syrup	RNJPVPPP
E t	VLOPPPPP
E tablespoon	MPPPMRTP
E tabouli	PSQPLPPP
E taco	RPKPTPPP
E tagliatelle	PJPPVPPP
E tahini	OXOPJPPP
E take	JSPPSPPP
E tall	MOOPMSUP
E tallboy	VMOPNPPP
E tapa	TLMPSPPP
E taro	QLWPLPPP
E taste	PKPPUPPP
E tawa	ISPPTPPP
E tea	SNNPRPPP
E teh	OVMPNPPP
E telur	PXLPLPPP
E temperature	LPPPTPPP
E thickened	VPOPLPPP
E thin	QQPPULMP
E tho	UOPPMPPP
E thum	PTOPMPPP
E ting	LUOPPPPP
E toasted	KVNPRPPP
E today	UOPPMPPP
E tomyam	PLVPNPPP
E tongue	LTNPSPPP
E tonic	QPKPUPPP
E tonight	TOPPMPPP
E too	TOPPMPPP
E top	IOPPXPPP
E topped	XOOPKPPP
E topping	ERRSTPPP
E tortilla	OLPQTPPP
E touch	UPPPQLOP
E trimmed	NPMPUPPP
E trip	LTPPPPPP
E triple	KTOPSPPP
E tully	KVPPPPPP
E turkish	MPNPUPPP
E turmeric	PPTPLPPP
E turnip	ORRPMPPP
E twice	KVPPOPPP
E twining	LTPPPPPP
E type	JPPPVPPP
E tzatziki	OVQPKPPP
E udon	NJSPVPPP
E ula	VKPPPPPP
E ume	OQTPLPPP
E uncooked	KPVPOPPP
E under	WOOPKPPP
E unsweetened	MOVQMPPP
E up	IOPPYPPP
E upper	LTPPPPPP
E vanilla	KORPUPPP
E vegan	KQRPTOPP
E vegetarian	KUQPOPPP
E venison	NRPPPPPP
E venti	NNPPMUSP
E vermicelli	PKTPQPPP
E vibe	MPMPWPPP
E vitagen	KVPPPPPP
E wafer	MUOPPPPP
E warm	SQNPOPPP
E was	YNOPKPPP
E water	ROMOTPPP
E weighed	UOOPMPPP
E weight	UPOPLPPP
E wfh	VNNPNPPP
E wheat	LRQPQPPP
E while	UPPPLPPP
E white	LSSPPPPP
E whiz	NPUPNPPP
E whole	QVQPMLPP
E wholefood	UJPPQPPP
E wholemeal	NURONOOP
E wine	UNLPRPPP
E wing	UOLPQPPP
E without	[OKPMPPP
E wiv	UNOPNPPP
E wonton	OMNPWPPP
E wow	KSPPRPPP
E wrap	QJPPUPPP
E wrapped	UOOPMPPP
E wth	VNOPMPPP
E xiao	VNMPOPPP
E y	VPLPNPPP
E yellow	LTSPNPPP
E yerba	JSRPPPPP
E yoajung	TOPPMPPP
E yogurt	KPROUPPP
E youtiao	NXORKPPP
E zero	KRKPYPPP
E zi	WKOPPPPP
E \u51bb\u67e0\u8336	PVMPMPPP
E \u5495\u565c\u8089	PNUPMPPP
E \u5634\u8fb9\u8089	PTNPNPPP
E \u591c	VJPPPPPP
E \u5947\u4e9a\u7c7d	NOVPNPPP
E \u5988\u5988	UKPPPPPP
E \u5c0f\u9f99\u867e	UKPPPPPP
E \u663c	UKPPPPPP
E \u8150\u76ae	OPTPMPPP
E \u8c46\u6d46	NUPPNPPP
E \u9ed1	LTPPPPPP
E\$ figure	\\KOPLPOP
E( #02	OPOPOMWP
E( #03	KOPPPTRP
E( #exactg	OPOPPJXO
E( 1%	OPMPUPPP
E( 2%	OOMPVPPP
E( carrot	POLPUPPP
E( dry	ONWPMPPP
E( energy	RPOPONXK
E( figure	UNOPMPPP
E( no	MPPPTPPP
E( nonfat	POMPUPPP
E( not	WPNPLPPP
E( slimfast	PPMPTPPP
E) #01	OPPPPKSS
E) #exactml	PPPPPMSP
E) #unitpiece	PPPPPPJW
E) , no	MPPPTPPP
E) , raw	OPJPWPPP
E) , washed	LPUPPPPP
E) milk	PKPPUPPP
E+ #exactg	OOPPPUNO
E+ bacon	PJRPSPPP
E+ soy	PTLPPPPP
E, #0/001/2	PPOPPUMP
E, #02	OOOOOPSR
E, #exactoz	PPPPPIXO
E, #unitcup	OOOPOQYI
E, #unitsquare	PPPPPOTM
E, absolute	SPPPMPPP
E, added	VPOPKPPP
E, almond	POSPNPPP
E, and a	JPOPOZOP
E, and vegetable	PHMP[PPP
E, asize	LOOPPSTP
E, aunitbowl	NPPPPLTR
E, baked	SNTPLPPP
E, big	LPOPPOTR
E, bit	TPPPNPPP
E, boiled	NQWPKPPP
E, broken	MPWPMPPP
E, cake	LTOPQPPP
E, caramel	UIRPPPPP
E, cassi	OOSPNPPP
E, cheese	PMLPXPPP
E, chef	UONPNPPP
E, chocolate	PLPPUPPP
E, coated	LPKPZPPP
E, coffee	OMUPOPPP
E, cold	VPNPLPPP
E, cored	MPSPPPPP
E, cream	VLPPOPPP
E, crumbled	PPTPLPPP
E, crushed	PPUPLPPP
E, cubed	PPTPLPPP
E, curry	PLWPNPPP
E, custard	QRKPSPPP
E, cut	NPTPNPPP
E, dahi	PMTPPPPP
E, decaf	ONLOYOOO
E, didnt	WMNPPPPP
E, diet	OSKPVPPP
E, drumstick	PNLPVPPP
E, dry	SPMPPPPP
E, earl	PKVPPPPP
E, eaten	UPLPPPPP
E, fastfood	OPLPVPPP
E, fat	MOMPXPPP
E, figure	VNOPOPPO
E, filled	IONPZPPP
E, finely	MPVPNPPP
E, fresh	RNMPTPPP
E, fried	LL\\PMPPP
E, from	EPTPWPPP
E, frosted	ORSPLPPP
E, fruit	RKNPUPPP
E, glutenfree	PPLPUPPP
E, goat	PROPOPPP
E, halved	OPUPLPPP
E, ham	PPQPOPPP
E, homemade	ONJPZPPP
E, hulled	OOVPLPPP
E, icecream	OPSPNPPP
E, in syrup	NNMPXPPP
E, individual	LPOPUPPP
E, ingredient	UOMPNPPP
E, jangjorim	PTMPPPPP
E, just	SPOPNPPP
E, kimchi	PVJPPPPP
E, large	NPNPUOMS
E, leaf	NPXPKPPP
E, leftover	TPMPOPPP
E, lime	UKQPPPPP
E, long	LPOPUPPP
E, lowsalt	OPJPXPPP
E, lowsugar	PPIPXPPP
E, madewith any	KPNPXPPP
E, madewith butter	POKPVPPP
E, madewith calcium	OOMPUPPP
E, madewith cook	MPOPTPPP
E, madewith cooking	PNMPVPPP
E, madewith italian	PPLPTPPP
E, madewith light	POJPXPPP
E, madewith margarine	POLPUPPP
E, madewith water	PNKPXPPP
E, madewith whole	OPMPUOPP
E, mashed	SMTPMPPP
E, meat	OPMPUPPP
E, medium	NPNPUOQP
E, melon	SKRPPPPP
E, melted	OPWPJPPP
E, minced	PPUPLPPP
E, mini	NPVPPNNP
E, no	LOOPWPPP
E, nondairy	PPNPRPPP
E, nut	PMMPVPPP
E, oat	PLRPSPPP
E, oatmeal	STLPMPPP
E, on a	VPPPPKPP
E, on wheat	OPGPZPPP
E, on white	PPJPXPPP
E, papadum	PLTPPPPP
E, pastry	ONMPUPPP
E, peach	PSMPPPPP
E, pickle	PSNPOPPP
E, pickled	OSQPNPPP
E, pistachio	PLUPOPPP
E, pork	OLVPOPPP
E, pot	NPOPNVPO
E, powder	NNKPZPPP
E, pre	KPOPVPPP
E, puerto	OONPUPPP
E, pumpkin	OLVPNPPP
E, pure	XOOPKPOP
E, quartered	PPTPLPPP
E, raw	PPTPMPPP
E, ready	JOQPVPPP
E, regular	NPVPOOOP
E, restaurant	JPIP]PPP
E, rib	NOTPOPPP
E, rinsed	MPVPMPPP
E, roasted	QNWPKPPP
E, salad	RSNPNPPP
E, salt	ULOPPPPP
E, scrambled	PPLPTPPP
E, shelled	NPUPMPPP
E, side	WRMPPLOO
E, simple	UPLPOPPP
E, skinless	NPMPUPPP
E, skinon	POLRTPPP
E, sliced	TPSPJPPP
E, small	MPOOQMPU
E, soaked	KOZPLPPP
E, soft	PLVPOPPP
E, softened	PPUPLPPP
E, steamed	OKZPLPPP
E, still	UPMPNPPP
E, stuffed	OLOPVPPP
E, sugarfree	OSGPXPPP
E, tahini	POOPSPPP
E, telur	PLTPPPPP
E, the #w1	XPPPOMMP
E, the chocolate	NPTPNPPP
E, the small	NPOPPOVO
E, then #exactg	OPPPP[HO
E, tiny	WPNPNONP
E, toast	OXJPOPPP
E, toasted	OPXPJPPP
E, tomato	QRMPPPPP
E, torn	NOWPLPPP
E, tortilla	PLTPPPPP
E, trimmed	OPVPKPPP
E, vanilla	ORRPMPPP
E, wheat	PPXPIPPP
E, which	TPOPNPPP
E, whipped	LPRPRPPP
E, white	OLRPSPPP
E, whole	PPTPQNNO
E, wholemeal	PNOPUPPP
E, wild	PPLPUPPP
E, with added	MNOPWPPP
E, with bean	POKPWPPP
E, with butter	PPMPTPPP
E, with cheese	PHIP_PPP
E, with chocolate	PLJPZPPP
E, with cream	PLMPWPPP
E, with fruit	OLMPXPPP
E, with gravy	PGPPYPPP
E, with ham	POJPWPPP
E, with meat	OOJPYPPP
E, with melted	PMNPVPPP
E, with no	WNOPMPPP
E, with nondairy	OMNPWPPP
E, with pea	PMPPSPPP
E, with raisin	PLNPVPPP
E, with rice	PELP_PPP
E, with salt	NONPUPPP
E, with soy	PQMPRPPP
E, with tomato	PLKPYPPP
E, with vegetable	POMPUPPP
E, with whole	OMNPXOPP
E, wrap	SSKPOPPP
E- #01	TPPPRIQP
E- #02	TPPPOQMP
E- sweet	NLXPNPPP
E. fried	PJVPPPPP
E. m	UNOPOPPP
E: #0000	VNOPOOOO
E: #01	SPOPNSNP
E: #04	WOOOOOOO
E: #05	WNOOOOOO
E: a	MPPPPSPP
E: chicken	MWNPOPPP
E; #exactg	PPPPPVKP
E; chicken	PXJPNPPP
E@ #03	WPPPPPIP
E_ \u4e1d	MONPUPPP
E_ \u4ed4\u7fc5	NOOPTPPP
E_ \u5473	MPKPXPPP
E_ \u5976	LPOSSPPP
E_ \u62cc\u996d	PUPPKPPP
E_ \u7c89	MOPOUPPP
E_ \u81b3	TOOPPPPP
E_ \u82b1	MOPPUPPP
E_ \u83dc	LOQPUPPP
E_ \u8584\u8106	MPSSNPPP
E_ \u8d70	UOOPMPPP
E_ \u8d70\u8471	LOOWNPPP
E_ \u91cc	VOOPMPPP
E_ \u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
E_ \u98df\u5497	TOOPMPPP
E_ \u9985	VONPMPPP
E_ \u9999	LPPTPPPP
E_ \ub9db	MPLPWPPP
Eand #01	MPPPOUQP
Eand #02	ROOOOUMO
Eand #03	PSPPOQNP
Eand #04	QOPPMTOP
Eand #exactg	PPPPPTNP
Eand #w0half	RONPOUNO
Eand #w1	LRPPOTPP
Eand #w2	OOOONWPO
Eand #w2a	POPPOUNP
Eand a	ROOOMTPO
Eand apple	PJPPVPPP
Eand arugula	PQQPNPPP
Eand asize	OOOOOWNO
Eand aunitside	UPPPPKPP
Eand avocado	PJQPVPPP
Eand banana	TKPPRPPP
Eand bean	PSSPKPPP
Eand chai	NUOPMPPP
Eand chinese	ONTPPPPP
Eand chive	PJNPXPPP
Eand coated	TPMPOPPP
Eand cola	PMOPTPPP
Eand corn	PPOPQPPP
Eand curry	PUQPJPPP
Eand dahi	OVLPPPPP
Eand diced	OPTPNPPP
Eand diet	OOOOVOOO
Eand egg	QLPPUPPP
Eand energy	ORPPNUOL
Eand extra	ULNPSPPP
Eand flat	OTPPMPPP
Eand fried	SVIPNPPP
Eand fry	PXMPLPPP
Eand garlic	PWQPIPPP
Eand goat	OLQPTPPP
Eand green	OWSOIPPP
Eand ham	PLPPUPPP
Eand herb	ONMPVPPP
Eand hijiki	PUPPKPPP
Eand honey	QLNPVPPP
Eand hot	NVRPJPPP
Eand iced	SRPPLPPP
Eand jam	RQPPMPPP
Eand latte	PVKPOPPP
Eand lemon	OTRPKPPP
Eand light	OUOPMPPP
Eand marmalade	OTPPLPPP
Eand mash	PKQPTPPP
Eand mushroom	PTMPOPPP
Eand mustard	PLPPTPPP
Eand no	TPOPMPPP
Eand oil	POUPMPPP
Eand onion	PJNPXPPP
Eand oyster	PTPPLPPP
Eand provolone	PMOPTPPP
Eand red	NLPPWPPP
Eand rice	OXNOKPPP
Eand roasted	PJOPWPPP
Eand salad	PTUPHPPP
Eand salty	NTMPQPPP
Eand soda	POUPMPPP
Eand some	VNNPOPPP
Eand sour	OLNSVOOP
Eand spinach	PJQPUPPP
Eand stuffing	PLPPUPPP
Eand sugar	ORTQJPPP
Eand swiss	POMPUPPP
Eand tea	RTOPLPPP
Eand then #w0half	OPPPPWLP
Eand toast	PVOPKPPP
Eand tomato	PIRPVPPP
Eand tonic	PLQPTPPP
Eand turf	MPPPTPPP
Eand water	QJRPSPPP
Eand \u4e8b\u7ed9	VKPPPPPP
Ein #02	VPPPPMNP
Ein #unitbasket	UPPPPMOO
Ein #w1	UPPPPMOP
Ein - #01	PPPPTMPP
Ein a	XPPPOKPP
Ein asize	WPPPPJPP
Ein batter	LMXPOPPP
Ein beer	MLYPNPPP
Ein blanket	MONPWPPP
Ein broth	NK[PLPPP
Ein dashi	LPTPPPPP
Ein egg	OKVPPPPP
Ein gravy	MOVPMPPP
Ein hot	QUKPNPPP
Ein juice	PNUPMPPP
Ein milk	OJWPPPPP
Ein newton	UONPOPPP
Ein onion	PNRPPPPP
Ein orange	TPLPOPPP
Ein pari	TOMPPPPP
Ein pod	MPSPPPPP
Ein sandwich	TPPPLPPP
Ein shell	JPXPOPPP
Ein soy	PMUPNPPP
Ein syrup	OLYPLPPP
Ein the bath	UONPNPPP
Ein the batter	VOKPPPPP
Ein the cab	VNMPPPPP
Ein the soup	VOKPOPPP
Ein tomato	NK^PJPPP
Ein water	OOWPLPPP
Ein white	PLVPOPPP
Emadewith #exactg	PPOPPTMP
Emadewith a	OPOPOSPP
Emadewith black	PNRPPPPP
Emadewith butter	PMXPKPPP
Emadewith cream	POVPLPPP
Emadewith mayonnaise	PNWPLPPP
Emadewith milk	PLYPLPPP
Emadewith rice	PLUPOPPP
Emadewith up	XPLPLPPP
Emadewith whole	OOWPOMPP
Eof #02	MVPPPMOP
Eof #exactg	NPPPPWKP
Eof a	_PPPPBPP
Eof apple	UKPPPPPP
Eof baked	LUPPPPPP
Eof boiled	KVOPPPPP
Eof braised	MTPPPPPP
Eof brewed	LTPPPPPP
Eof bright	XKOPOPPP
Eof broccoli	NKWPPPPP
Eof brown	MUPPOPPP
Eof buttery	UKPPPPPP
Eof cake	TOPOOPPP
Eof charred	VJPPPPPP
Eof chewy	UKPPPPPP
Eof chicken	NPVRJPPP
Eof chilled	WIPPPPPP
Eof chip	OTMPPPPP
Eof chocolate	PROPPPPP
Eof chunky	ULPPPPPP
Eof cinnamon	SNOPPPPP
Eof cold	[HNPOPPP
Eof cooked	GYQPOPPP
Eof cool	VLOPOPPP
Eof creamy	VKPPOPPP
Eof crispy	VKPPPPPP
Eof crunchy	ZIOPPPPP
Eof crusty	VJPPPPPP
Eof cucumber	PMSPPPPP
Eof custard	YGPPPPPP
Eof dense	UKPPPPPP
Eof eggplant	NOUPNPPP
Eof espresso	PJWPPPPP
Eof feather	SMPPPPPP
Eof flaky	TLPPPPPP
Eof fluffy	VLPPPPPP
Eof freshly	WJPPPPPP
Eof frozen	KVPPPPPP
Eof garlicky	TMPPPPPP
Eof golden	VKOPPPPP
Eof gooey	TLPPPPPP
Eof grandma	IWPPPPPP
Eof grated	MTOPPPPP
Eof grilled	JWQPPPPP
Eof hearty	TLPPPPPP
Eof her	UKPPPPPP
Eof his	VJPPPPPP
Eof homemade	KUPPPPPP
Eof juicy	TLPPPPPP
Eof lager	PPTPLPPP
Eof lowfat	KUQPPPPP
Eof luscious	TLPPPPPP
Eof mince	TPOMPPPP
Eof my	ULPPPPPP
Eof nutty	VKOPOPPP
Eof old	UKPPPPPP
Eof onion	NQUPLPPP
Eof parmesan	NUNOPPPP
Eof pepper	ZHNPPPPP
Eof pillowy	TLPPPPPP
Eof pizza	MVMPPPPP
Eof plain	KVOPPPPP
Eof raw	MUOPPPPP
Eof red	LSOPRPPP
Eof regular	PWPPPJPP
Eof rich	UKPPPPPP
Eof ripe	UMOPPPPP
Eof roasted	LWOPOPPP
Eof romaine	PLTPPPPP
Eof ruby	WKPPNPPP
Eof salmon	OMTPPPPP
Eof savory	UKPPPPPP
Eof silky	WJPPPPPP
Eof smoky	XIOPPPPP
Eof smooth	SMPPPPPP
Eof sparkling	VJPPPPPP
Eof sticky	VISPOPPP
Eof sun	VKPPPPPP
Eof sunny	WJPPPPPP
Eof sweetened	MTPPPPPP
Eof syrup	TLPPPPPP
Eof tangy	WJOPPPPP
Eof tart	UKPPPPPP
Eof tender	YLMPPPPP
Eof the #02	VPPPPPKP
Eof thin	STNPOLPP
Eof toast	OPRPPPPP
Eof toasty	UKPPPPPP
Eof tomato	WJOPPPPP
Eof unsweetened	KWOPPPPP
Eof velvety	SMPPPPPP
Eof whiskey	POTPMPPP
Eof white	OQSPNPPP
Eof wholesome	ULPPPPPP
Eof zucchini	POUPLPPP
Eon #01	LPPPPTPP
Eon #w1	MPPPOVOP
Eon a	UPPPUHPP
Eon a sub	PPSPMPPP
Eon aunitbed	UPPPSHPP
Eon corn	PORPPPPP
Eon cucumber	PVKPOPPP
Eon horseback	MPPPTPPP
Eon multigrain	OMUPQPOP
Eon rye	PMPPTPPP
Eon soy	ONSPOPPP
Eon the cake	UNOPNPPP
Eon the cob	ONOPUPPP
Eon the side	YOOPONNO
Eon the subway	YMOONPOO
Eon thick	NPTPOOPP
Eon toast	MNLPZPOP
Eon toasted	OMVPNPPP
Eon top	WONPLPPP
Eon wheat	NOVPOPPP
Eon wholemeal	TNSPLPPP
Eor onion	PNMTQPPP
Eor pork	PMKPYPPP
Eplus a	LPPPOVPP
Eso #w0a	NOOOOOXN
Eso #w0two	OPPPPPVM
Eso fried	PLPPUPPP
Eso spicy	VPNPLPPP
Eso vanilla	UMOPOPPP
Ethe #w1	UPPPONNP
Ethe anchovy	NPNTPPPP
Ethe bacon	RLLVOPPP
Ethe big	UNPPPNPP
Ethe broth	LOOWOPPP
Ethe bun	PONTOPPP
Ethe cheese	MNMYOPPP
Ethe cherry	WKNPPPPP
Ethe cheshire	SMOPPPPP
Ethe crust	JPPWPPPP
Ethe egg	QNMUPPPP
Ethe garlic	ULOPPPPP
Ethe gravy	KRPTPPPP
Ethe hot	TOMPPPPP
Ethe lamb	UPLPPPPP
Ethe lasagna	ULOPPPPP
Ethe milk	UNMPPPPP
Ethe noodle	UOLPPPPP
Ethe pita	MMOWOPPP
Ethe skin	LPPVNPPP
Ethe small	NPPPONVP
Ethe vegetable	UOMPOPPP
Ethe water	VJPPPPPP
Ethen a	MPPPOUOP
Ewith #01	OPPPPUMP
Ewith #02	MOOPOZMO
Ewith #03	NOOPPVNP
Ewith #exactg	NOPPPWMO
Ewith #w0half	ORNPPTNP
Ewith #w2	OMSPOUNP
Ewith a	LOOONZOO
Ewith all	LOWPOPPP
Ewith anna	VMNPPPPP
Ewith appa	TNNPPPPP
Ewith apple	UNOPOPPP
Ewith asize	ROOPPSNP
Ewith aunitbowl	OPPPPTPP
Ewith aunitcup	NPPPPTOP
Ewith aunitpinch	VPPPPJPP
Ewith avocado	RWGPQPPP
Ewith bamboo	PUKPPPPP
Ewith basil	RGUPSPPP
Ewith beef	OOUPNPPP
Ewith boiling	KNXPPPPP
Ewith bry	VKOPOPPP
Ewith butter	OZLPLPPP
Ewith candy	VMOPOPPP
Ewith caper	PJVPPPPP
Ewith chai	SJTPPPPP
Ewith chana	OLVPOPPP
Ewith cheddar	PSOPNPPP
Ewith cheese	NVOPNPPP
Ewith cherry	TSJPOPPP
Ewith chicken	OKZPMPPP
Ewith chili	PSJPTPPP
Ewith chunk	XOOPMMPP
Ewith clam	PKUPQPPP
Ewith clementine	WJOPPPPP
Ewith coffee	PVJPPPPP
Ewith coke	PLUPOPPP
Ewith consomme	NXLPPPPP
Ewith cooky	NWMPNPPP
Ewith cottage	PULPPPPP
Ewith crab	PNNPUPPP
Ewith cracker	PWIPPPPP
Ewith cranberry	PJVPPPPP
Ewith crushed	OMUPPPPP
Ewith curtido	LVOPPPPP
Ewith custard	MLXPOPPP
Ewith dahi	PULPPPPP
Ewith demi	PKUPPPPP
Ewith diet	PJVPPPPP
Ewith dried	OKUPQPPP
Ewith duck	PKWPOPPP
Ewith extra	[OHPOOPP
Ewith falafel	OLVPOPPP
Ewith fishcake	PJVPPPPP
Ewith flatbread	OWJPPPPP
Ewith frank	WMNPNPPP
Ewith fried	PWLPNPPP
Ewith frite	OTNPPPPP
Ewith fry	OYJOOPPP
Ewith ghee	OVLPPPPP
Ewith ginger	VQLPNPPP
Ewith grass	PULPOPPP
Ewith green	PXMPMPPP
Ewith gremolata	MUOPPPPP
Ewith grilled	PJXPNPPP
Ewith honey	N]GPOPPP
Ewith hot	MI\\PNPPP
Ewith hummus	PMSPPPPP
Ewith icecream	OXMPMPPP
Ewith icing	NMYPLPPP
Ewith ikan	PNSPPPPP
Ewith item	MONPPWPP
Ewith jam	NXMPNPPP
Ewith kat	UOMPPPPP
Ewith ketchup	OWMPNPPP
Ewith kraut	NMVPPPPP
Ewith kuah	PSMPPPPP
Ewith leek	PMUPNPPP
Ewith leftover	UOMPPPPP
Ewith lemonade	PNXPJPPP
Ewith lettuce	PSOPOPPP
Ewith lot	VONPNPPP
Ewith lox	OWLPNPPP
Ewith luncheon	PULPOPPP
Ewith mango	PTNPOPPP
Ewith meat	OONPTPPP
Ewith milk	NWPOMPPP
Ewith nonfat	OVPPLPPP
Ewith noodle	POSPNPPP
Ewith nut	OOUPLPPP
Ewith oat	PVMPMPPP
Ewith orange	RLSPOPPP
Ewith oyster	PSPPMPPP
Ewith parsley	PLTPPPPP
Ewith peanut	OUQPLPPP
Ewith pear	PLTPPPPP
Ewith peel	MPVPNPPP
Ewith pepper	PMRPRPPP
Ewith pickle	SJTPPPPP
Ewith plant	ONNPVOPP
Ewith prosciutto	PLUPPPPP
Ewith pulled	PKVPPPPP
Ewith raisin	PJTPTPPP
Ewith ranch	PXJPOPPP
Ewith red	PNTPOPPP
Ewith saffron	SLRPPPPP
Ewith salmon	PJXPNPPP
Ewith sambal	OVKPPPPP
Ewith sauerkraut	NUNPOPPP
Ewith sausage	PH[PNPPP
Ewith scrambled	PPQPPPPP
Ewith semiskimmed	PXKPOPPP
Ewith shaved	PLUPPPPP
Ewith small	MQMPPZMO
Ewith soda	PJXPNPPP
Ewith sour	O[LOLOPP
Ewith spiced	MPTPPPPP
Ewith spicy	PWKPOPPP
Ewith stone	NMVPOPPP
Ewith sultana	PLUPPPPP
Ewith syrup	OVLPPPPP
Ewith tajin	OUMPOPPP
Ewith tamarind	PUKPPPPP
Ewith tartare	NOTPOPPP
Ewith tarte	NNUPOPPP
Ewith tea	NVMPOPPP
Ewith the bill	VOMPOPPP
Ewith tomato	OTKOSOPP
Ewith topping	PLOPUPPP
Ewith udon	PUKPPPPP
Ewith vanilla	PTQPLPPP
Ewith vinaigrette	OVLPOPPP
Ewith walnut	OPRPPPPP
Ewith water	OLZPLPPP
Ewith white	PUOPMPPP
Ewith youtiao	PMSPPPPP
Ewith \u73cd\u73e0	PUMPOPPP
E\u00a3 figure	YLPPLPPP
E\u00b6 #02	[OPPOINP
E\u00b6 l	WPPPPMOO
F#0.002 	VOPPNOPP
F#0.003 	WMPPOOPP
F#0.04 	WMOPOOOP
F#0/001/2 	NNOPPXNP
F#0/001/4 	MNPPSSPP
F#0/003/4 	TQRPOMNO
F#01 	LMNOO_MO
F#01 )	WOPPPJPP
F#01 ,	PPOPOJXP
F#01 -	SPPPPOOP
F#01 .	WOPPPJPP
F#01 /	LOPPPUOP
F#01 :	YPPPPMKP
F#01 in the	UPPPPNLP
F#01 of	PTPPPNOP
F#01 with	QPPPOLTP
F#01size 	NNOON[MO
F#01size ,	PPPPONTP
F#02 	ONNNO\\MO
F#02 )	YPPPPNKP
F#02 ,	UOPPNJUP
F#02 , with	OPPPPLUP
F#02 -	WPPPOLNP
F#02 .	XOPPOMMP
F#02 :	TQPPQKNP
F#02 ^	POOOOLTS
F#02 and	RPPPQLQP
F#02 in -	OPPPXPJP
F#02 of	LPPPPRRP
F#02 with	MPPPQJYP
F#02size 	NMOPOYOP
F#02size ^	OPPPONUP
F#03 	NNOOP]KO
F#03 ,	QOPPOLVP
F#03 :	]NPPOINP
F#03 and	TPPPOMQP
F#03 with	PPPPOLUP
F#03size 	PLOPOVRP
F#04 -	LPOPYNNP
F#04 :	[NPPNKOP
F#exactg 	RNNOP[HO
F#exactg ) ,	NPPPPJXP
F#exactg +	OPPPOLXO
F#exactg ,	OPPPOJXQ
F#exactg , then	OPPPNLYO
F#exactg ^	NOOOPKSV
F#exactg and	OPPPNNWN
F#exactg of	HOOOOcHO
F#exactg \u00b6	OPPPOJYO
F#exactkg ,	UPPPOKQP
F#exactmg 	XPPPPKMP
F#exactml 	OONONZMO
F#exactml ,	PPPPPMUO
F#exactml ^	LPPPQOUP
F#exactoz 	ONOPOVOO
F#exactoz ^	OPPPOOVN
F#unitbite ^	WPPPPOKO
F#unitbite of	IOPPP[MP
F#unitblock 	SPPPPKSP
F#unitbowl ^	QPPPPPJW
F#unitclove 	PWPPPIPP
F#unitcup 	RSOPOSKP
F#unitcup ,	RPPPPLSP
F#unitcup ^	ROOPPORO
F#unitcup of	MOOOO\\LO
F#unitcup \u00b6	PPPPPLUP
F#unitfinger 	NVRPRJNP
F#unitglass 	OOPPOUNP
F#unititem 	OOPPPF\\P
F#unititem ^	MPPPPPWM
F#unititem _	TOPPPWFP
F#unitpiece 	NPPPPPSO
F#unitpiece of	NNPPPYLP
F#unitplate 	NOPPPNUP
F#unitplate ^	OPPPPPNT
F#unitpot 	RWPPPGPP
F#unitpot ^	SPPPPPLR
F#unitpump 	OSUPONLO
F#unitscoop 	OOPPPYJP
F#unitserving ^	OPPPPOVM
F#unitserving _	PPPPPTMP
F#unitshot 	PRUPPOKP
F#unitslice ,	SPPPPKSP
F#unitslice of	QOOPPWMO
F#unitsquare ^	PPPPPOTM
F#unittablespoon 	ONPPPVNP
F#unittablespoon ^	OPPPPLWO
F#unitteaspoon 	ONOPOXMP
F#unitteaspoon ^	OOPPPLWO
F#unittin of	OPPPPVKP
F#w0half 	TOPOPZHL
F#w0half ,	OPOPOMZL
F#w0half ^	POOPQNRQ
F#w0half _	OSRPOLSN
F#w0half and	OPOPOLVQ
F#w0half of	JNOPOWMV
F#w0half with	NPOPQLWN
F#w0shared 	KOOPOXOQ
F#w0shared ,	PPPPOOLV
F#w0shared ^	OPPPPPLV
F#w0shared with	OPOPOOLX
F#w0sizehalf 	MMOOMUVO
F#w0split 	KNQPOUNT
F#w0split with	PPOPPPLV
F#w0three 	TSOPPLPO
F#w1 	KMNOQ^MO
F#w1 ,	UPPPPLOP
F#w1 in the	VPPPPOKP
F#w1 of the	SPPPOMQP
F#w1 with	VQOPNJRP
F#w1size 	MNNONYPO
F#w2 	NPNNPXMP
F#w2 ,	WOPPPKPP
F#w2 ^	QOOPNNTR
F#w2 _	OSSPRKNP
F#w2 of	QKPPOTRP
F#w2 with	OOPPNLYP
F#w2a 	ONOONXPO
F#w2size 	MNOONWRO
F#w3 	POOOPYKO
F#w3 _	POPPNLWP
F10% 	PNTPNPPP
F196 	PLNTSPPP
F20% 	UNOPNPPP
F3% 	UNOPMPPP
F30% 	RMTPMPPP
F5 	VKOPPPPP
F9% 	SPKPSPPP
Fa 	SMNNNXON
Fa ^	NPPPRNSP
Fa so	UPPPPMOP
Fa with	NOPPUIUP
Faam 	TJPPSPPP
Fabout 	VNOPNPPP
Fabsolute 	SPPPMPPP
Factual 	ULPPPPPP
Fadded 	ONNSSPPP
Faexactoz of	MNOOOXOO
Faged 	KUNPSPPP
Fagedashi 	PTLPPPPP
Fair 	KYQPLPPP
Faka 	YONPKPPP
Falcohol 	NSOPPPPP
Fall the	NOVPNPPP
Falmond 	OKWPPPPP
Faloe 	PTLPPPPP
Faloo 	OYNPJPPP
Fambra ^	OOTPNPPP
Famericano ^	NUNPOPPP
Famul 	IYOPOPPP
Famy 	VNOPOPPP
Fanchovy ^	NOPTOPPP
Fanimal 	KSRPPPPP
Fanko 	POTPNPPP
Fany 	OONNWPPP
Fapple ,	NVLPPPPP
Fapple ^	OSMPQPPP
Fapple and	WINPSPPP
Fapple of	VMNPPPPP
Fapplesauce 	PTNPNPPP
Faround 	WOOPKPPP
Fas 	VPOPLPPP
Fasian 	MTOPQPPP
Fasize 	SLOONVPO
Fasparagus 	NTQPMPPP
Fasparagus ^	PRPPNPPP
Fat 	TOSPKPPP
Fat the	VOOPLPPP
Fate 	ZMMPLPPP
Fatta and	PPTPLPPP
Faunitbed of	XPPPPIPP
Faunitbit 	YPPPPIOP
Faunitbite of	NOPPPTOP
Faunitbowl ,	OPPPPMTP
Faunitbowl of	OOOOOYKO
Faunitcup ,	SPPPPLNS
Faunitcup ^	MPPPPPTP
Faunitcup of	NOOOO\\JO
Faunitfootlong 	NWPPPLPP
Faunithandful ,	RPPPPKTP
Faunithandful of	KOOOO\\LO
Faunitpacket of	JPPPPXOP
Faunitpinch of	TPPPPLPP
Faunitpint of	KOPPPVPP
Faunitportion 	RPPPPJTP
Faunitshot of	LOPPPUPP
Faunitside of	XPPPPIPP
Faunitslice of	NOOOO[LO
Faunitslice with	PPPPPLUP
Faunitspoon ^	WOPPPKOP
Faunitspoon of	NPOPOUOO
Faunitspoonful of	NPPPPSOP
Faunitstick ^	TPPPPPNO
Faunittablespoon of	KOOPPYOP
Faunitteaspoon of	MPPPPUOP
Faussy 	UPLPOPPP
Favocado 	QKLPYPPP
Favocado ^	ORRPNPPP
Favocado and	PVOPLPPP
Favocado on	PLSPRPPP
Fayam 	NYPPIPPP
Fayam ^	PNNPTPPP
Fb 	VMOPOPPP
Fb :	UKPPPPPP
Fbacon 	RLMPUPPP
Fbacon and	LYMPOOPP
Fbag of	LNOPOXOP
Fbagged 	LWOPOPPP
Fbak 	NMNPWPPP
Fbake 	PMOOTPPP
Fbaked 	MVLOTOOO
Fbaked ,	PNXPKPPP
Fbaked ^	UOLPPPPP
Fbaked in	[NKPLPPP
Fbakery ^	TPMPPPPP
Fbakewell 	POUPLPPP
Fbaklava and	LTPPPPPP
Fbaladi 	LUPPOPPP
Fbamboo ^	OPVPKPPP
Fbanana ,	RNSPNPPP
Fbangkit ^	MOOPUPPP
Fbar 	PUOPRKPP
Fbar ^	RPPPUPJP
Fbarista ^	MPTPPPPP
Fbase 	TPNPNPPP
Fbase of	WOMPNPPP
Fbased 	MOOPUPPP
Fbasil ^	ONUPOPPP
Fbatata 	PMTPOPPP
Fbatch 	VNOPMPPP
Fbath ^	UONPNPPP
Fbatter ^	UNNPOPPP
Fbattered ^	OPVPKPPP
Fbean 	PMTPOPPP
Fbean ,	PMOPTPPP
Fbeansprout 	PUNPMPPP
Fbechamel ^	POTPMPPP
Fbed ^	WOOPOPMO
Fbeef 	LQXPMPPP
Fbeef ,	OOLPUPPP
Fbeef , and	PPLPUPPP
Fbeef ;	PMVPNPPP
Fbeef ^	SOKPRPPP
Fbeef and	NOTPPPPP
Fbeef or	PNLPVPPP
Fbeef with	WLPNPPPP
Fbeefy 	LTPPQPPP
Fbeen 	LORPSPPP
Fbefore 	WPOPKPPP
Fbegedil ^	PTOPMPPP
Fbelgian 	KRSPPPPP
Fbenedict 	VLOPPPPP
Fbento 	VLPPNPPP
Fbesan and	TLQPOPPP
Fbeside 	VPOPLPPP
Fbetween 	WPOPJPPP
Fbfast 	TLPPPPPP
Fbhaat 	PRQPMPPP
Fbhaat ^	PSRPKPPP
Fbig 	TMOOQKTP
Fbiscuit 	NOTPPPPP
Fbiscuit ,	UNNPOPPP
Fbiscuit ^	UMKOTPPP
Fbit 	XPPPNMNP
Fbit of	POOPOUOP
Fbitter 	SIUPPPPP
Fblanched 	OULPPPPP
Fblanched ^	NPUPLPPP
Fblanket ^	POOPSPPP
Fblood 	PJTPSPPP
Fblueberry 	PQUPKPPP
Fblueberry ^	PNTPOPPP
Fbob 	LSPPRPPP
Fbodega 	KUPPPPPP
Fboil with	LPPPTPPP
Fboiled 	NTQPNPPP
Fboiled ^	NOTPOPPP
Fboiled a	PULPPPPP
Fboiled with	VPJPPPPP
Fbone ^	MOPTPPPP
Fbone in	GTUPPPPP
Fboston 	PMUPOPPP
Fbowl 	TONOTLQN
Fbowl ^	NONOOOST
Fbowl _	NUPPPNPP
Fbowl of	LKOOQ]NO
Fbowl with	RQOPVJPO
Fbox 	SSPPONNP
Fbox of	NNPPQSPP
Fbraised 	LVQPMPPP
Fbraised in	TPMPPPPP
Fbrand 	JSPPSPPP
Fbread and	TLQPPPPP
Fbreaded 	MQVPLPPP
Fbreadstick 	PTOPLPPP
Fbrewed 	XNMPMPPP
Fbrewed with	TPNPOPPP
Fbrine ^	OPMPTPPP
Fbrioch ^	PLQPTPPP
Fbrisket 	OPTPLPPP
Fbroccoli 	NPUPNPPP
Fbroccoli and	PYJPMPPP
Fbroken 	LSSPOPPP
Fbroth 	NPLRUPPP
Fbry and	SKRPPPPP
Fbuckwheat 	NNWPNPPP
Fbuffalo 	MOVPOPPP
Fbulgogi ^	POVPKPPP
Fbun ^	OLTPSPPP
Fbun in the	WLOOOPPP
Fbun with	ORSRKPPP
Fburrito 	POOPRPPP
Fbutter or	PKOPUPPP
Fbuttered ^	MZJPOPPP
Fbuttermilk 	NTOPOPPP
Fbuttermilk ^	NUQPMPPP
Fbuttery 	VJPPPPPP
Fby the	XMOPLPPP
Fcab ^	VMNPPPPP
Fcabbage 	SLRPOPPP
Fcacao ^	POUPLPPP
Fcake 	OQLPUPPP
Fcake ^	UMMORPPP
Fcalamari 	MTNPPPPP
Fcalcium 	NOLPWPPP
Fcamel 	KUPPPPPP
Fcampari 	PSQPLPPP
Fcan 	YMOPRKMP
Fcan ^	RPPPKPTP
Fcan of	KNPPPXPP
Fcandy and	UMOPPPPP
Fcanned 	MUTPLPPP
Fcaper and	PKUPPPPP
Fcaramelised 	TKPPRPPP
Fcarrot 	RRPPMPPP
Fcarrot ,	PMSPQPPP
Fcarrot or	PPLPUPPP
Fcarton of	OMPPPUPP
Fcashew 	OLVPOPPP
Fcashew and	OMUPPPPP
Fcasserole 	MMTPSPPP
Fcelestial 	KUPPPPPP
Fchaa ^	PTMPOPPP
Fchai 	QMTPNPPP
Fchamoy ^	NUPPNPPP
Fchawal ^	NTOPOPPP
Fcheese ^	PNQRPPPP
Fcheesecake 	NQOPRPPP
Fchef 	UONPOPPP
Fcherry on	VLOPPPPP
Fcheshire 	SMOPPPPP
Fchestnut 	LURPNPPP
Fchewy 	SJRPQPPP
Fchia and	PTNPNPPP
Fchicken 	LTROPOOO
Fchikuwa 	PWLPMPPP
Fchilled 	VKPPPPPP
Fchip ^	QNNQRPPP
Fchip and	QXFOSOPP
Fchipotle 	NNVOQOOO
Fchippy 	KUPPPPPP
Fchive ^	OLRPSPPP
Fchocolate 	NQTPMPPP
Fchocolate ,	QMNPTPPP
Fchocolate and	PMMPVPPP
Fchocolate with	PPKPUPPP
Fchoi 	NVMPOPPP
Fchojang ^	JOWPPPPP
Fchopped ^	MOUPOPPP
Fchorizo ^	POVPLPPP
Fchunk ^	OPPPUPLP
Fchunk of	XOOPMMPP
Fchunky 	SLTPMPPP
Fchutney 	PVOPLPPP
Fcinnamon 	SJRPQPPP
Fcinnamon ^	PXMPLPPP
Fcitron 	ONUPOPPP
Fclassic 	UJPPRPPP
Fcleaned ^	MPUPMPPP
Fclementine 	SOOPOPPP
Fclotted 	PWOPLPPP
Fclove ^	PPUPLPPP
Fcoated ^	LPNPWPPP
Fcoated in	]OLPIPPP
Fcoating 	NPMPUPPP
Fcob 	NNOPUPPP
Fcobra ^	LUPPPPPP
Fcoco and	VJPPPPPP
Fcocoa 	ULTPKPPP
Fcoffee 	YIQONPPP
Fcoffee with	MUQPMPPP
Fcola ^	NNVPOPPP
Fcold 	UNOOQOOO
Fcold ,	UPNPNPPP
Fcold ^	MPSPPPPP
Fcold _	NVMPOPPP
Fcoleslaw ^	OVOPMPPP
Fcombo 	JSPPTPPP
Fcombo ^	KOPPVPPP
Fcomfort 	UONPNPPP
Fcompose 	LTPPPPPP
Fcon 	VPOPLPPP
Fcook in	MPOPTPPP
Fcooked ,	KOWPPPPP
Fcooked , with	MOJPZPPP
Fcooked ^	NOVPMPPP
Fcooked in	_OHPJPPP
Fcooker 	NPPPSPPP
Fcooking 	NOMPVPPP
Fcooky 	TNMPQPPP
Fcool 	YLMPOOPP
Fcool ,	ROPPOPPP
Fcored and	MPSPPPPP
Fcorn and	OLZPKPPP
Fcorn on the	OXIPPPPP
Fcornmeal 	LSSPNPPP
Fcovered 	LOOPVPPP
Fcovered in	XPNPKPPP
Fcracked 	UMPPNPPP
Fcracker and	PUIPSPPP
Fcrackling 	XJPPOPPP
Fcranberry and	TKOPRPPP
Fcrazy 	MRUPNPPP
Fcream 	QNOPSPPP
Fcream and	NRTRLPPP
Fcream of the	VLOPOPPP
Fcream or	PKMPXPPP
Fcreamed 	NTOPOPPP
Fcreamer ^	PNOPTPPP
Fcreaming 	LOTPPPPP
Fcreamy 	TKSPOPPP
Fcreme 	OMSPSPPP
Fcrinkle 	NVNPOPPP
Fcrisp 	WMPOPOOO
Fcrispy 	OLQQTPPP
Fcroissant ,	QMUPMPPP
Fcroissant ^	LOPPUPPP
Fcrouton 	PTLPQPPP
Fcrouton and	PKUPPPPP
Fcrumbled 	TOOPNPPP
Fcrumbled ^	NPVPLPPP
Fcrunchy 	YMNONOPO
Fcrushed 	LURPNPPP
Fcrusty 	TPMPOPPP
Fcu 	LUPPPPPP
Fcubed ^	OPUPLPPP
Fcucumber and	LWNPOPPP
Fcup 	LTNOVQMO
Fcup of	PNPPOTPP
Fcurd 	OPOPSOPP
Fcurtido ^	MTOPPPPP
Fcustard 	UKSPMPPP
Fcut 	JRVPOPPP
Fcut ^	MPOPUPPP
Fcutting 	VNOPNPPP
Fd 	WLOPNPPP
Fdabba -	RNPPPPPP
Fdahi ^	OVMPNPPP
Fdai 	VOOPLPPP
Fdaikon 	PNUPMPPP
Fdairy 	POLPUPPP
Fdanmuji ^	NTPPOPPP
Fdarjeeling ^	LVPPOPPP
Fdashi ^	LOVPPPPP
Fdauphinoise ^	PUNPNPPP
Fday 	GNWPTPPP
Fdeep 	UIPPRPPP
Fdemi 	PKSPRPPP
Fdidnt 	]KMOMPPP
Fdiet ^	OPMPTPPP
Fdiluted with	VPOPLPPP
Fdinner ^	VPOPLPPP
Fdip 	TJPPRPPP
Fdip ^	PLOPTPPP
Fdipped in	[ONPIPPP
Fdog 	NPPPSPPP
Fdomino 	KVPPPPPP
Fdoner 	PRKPSPPP
Fdouble 	LOTPROPP
Fdouble ,	JWPPPPPP
Fdragon 	MVPPMPPP
Fdrained ^	LPTPPPPP
Fdrawn 	KVPPPPPP
Fdressed with	TPPPLPPP
Fdressing on the	SOSPLPPP
Fdried 	KSQOSOOO
Fdrink 	KOPPVPPP
Fdrop 	OOPPUNNP
Fdry 	ITRPRPPP
Fdry ^	SOQPMPPP
Fdulce 	POTPNPPP
Fdumpling 	QOLPTPPP
Fdurian ^	PLOPUPPP
Fea ^	TLPPPPPP
Featen 	UPMPNPPP
Fedamame 	OTPPMPPP
Fedamame and	PUMPOPPP
Feel on	KPVPOPPP
Fegg , madewith	PPJPVPPP
Fegg and	OUTOJOOO
Fegg in	VLONRPPP
Fegg on	VKOORPPP
Feggplant 	QLUOOPPP
Felevense 	TLPPPPPP
Fenergy 	OOPORWIQ
Fenergy ) ,	PPOPPNWM
Fenergy ,	QOOONMXO
Fenergy ^	ONOOONSU
Fenergy and	KPPPSPTO
Fenergy of	MOPPPUPO
Fenrobed in	XMOPLPPP
Feverything 	LSQPQPPP
Fextra 	[LLOPOOO
Fextra ^	TPNPOPPP
Fezme 	NUOPOPPP
Ffarm 	KSPPRPPP
Ffarmer 	JRTPPPPP
Ffastfood ,	PPLPUPPP
Ffat 	TLNQQPPP
Ffat ^	MNNQVPPP
Ffeather 	SMPPPPPP
Ffever 	ISUPOPPP
Ffiber 	KUPPPPPP
Ffig and	NMVPOPPP
Ffigure 	UQOORNOO
Ffilled 	IPPPXPPP
Ffilled ,	NPPPRPPP
Ffilled , with	IPPPWPPP
Ffilled with	]NMOJOOO
Ffillet 	NQTPSNNP
Ffillet of	NLPPPVPP
Ffilo 	MOUPPPPP
Ffinely 	LQUPNPPP
Ffish 	PVIOSPPP
Ffish ,	PNUPMPPP
Ffishcake and	PJVPPPPP
Ffizzy 	TKRPPPPP
Fflaked 	PUMPNPPP
Fflaky 	UJRPOPPP
Fflavored 	LOJP\\PPP
Fflavored ,	KPPPUPPP
Fflavored ^	YPJPNPPP
Fflaxseed 	PUNPMPPP
Fflour 	PLTPQPPP
Ffluffy 	XJPPPPPP
Ffoam 	UKPPPPPP
Ffood 	JOPPXPPP
Ffor 	VOOPMPPP
Ffortune 	KXPPNPPP
Ffragrant 	UKPPPPPP
Ffrankfurter in	PLTPPPPP
Ffrappe ^	PKPPUPPP
Ffrappuccino 	ONNPUPPP
Ffree 	WHOPSPPP
Ffresh 	QQTPLPPP
Ffresh ^	PPKPVPPP
Ffresh _	MTOPQPPP
Ffreshly 	TPOPMPPP
Ffried 	KWPQPOOO
Ffried ^	WNLOPPPP
Ffried in	UNQPLPPP
Ffrite 	OUOPMPPP
Ffrittata 	OMOPUPPP
Ffrom 	ONQPRPPP
Ffrom the	\\OOPGPPP
Ffrosted 	MUQPNPPP
Ffrothy 	WIPPPPPP
Ffruit ,	PNMPUPPP
Ffry ^	NQNRQPPP
Ffudge 	SMKPUPPP
Ffudgy 	TMPPPPPP
Ffull of	[NOPHPPP
Fganach ^	NPMPUPPP
Fgao ^	KPQPSPPP
Fgaram 	VMPPMPPP
Fgarden 	KVPPQPPP
Fgarlic and	PLYPLPPP
Fgarlicky 	TMPPPPPP
Fgate 	VLPPOPPP
Fgelato ^	OLRPTPPP
Fgeorgia 	UONPNPPP
Fgingerbread 	LTPPPPPP
Fgirl 	ULPPPPPP
Fgizzard ^	MSSPMPPP
Fglass of	JSOPOWOP
Fglenfiddich 	KUPPPPPP
Fgnocchi ^	PLPPUPPP
Fgo 	MOPPVPPP
Fgobi 	PVKPOPPP
Fgochujang ^	PLTPPPPP
Fgoing 	TOOPNPPP
Fgolden 	TMQQNPPP
Fgomen ^	LVOPOPPP
Fgooey 	UKPPPPPP
Fgoreng 	ONNPUPPP
Fgraham 	PJSPSPPP
Fgrande 	NOPPPVNP
Fgrande ^	OPNPNPVP
Fgrandma 	KVOPPPPP
Fgranola 	LUNRNPPP
Fgrape ,	NTNPPPPP
Fgravy ^	NRMQSPPP
Fgraze 	LTPPPPPP
Fgreek 	LVSPLPPP
Fgreen and	PSLPQPPP
Fgrilled 	JWTOMOOO
Fgrilled /	PPLPTPPP
Fgrilled with	VPJPPPPP
Fgruyere 	PNMPUPPP
Fgruyere and	PLXPMPPP
Fguacamole 	PNOPSPPP
Fgujju 	LTPPPPPP
Fgula 	OLTPQPPP
Fhad 	YMOPLPPP
Fhalf 	UMNPPPPP
Fhalfsugar ^	NPSPOPPP
Fhalfsugar with	LPTPPPPP
Fham and	MOVOPPPP
Fhandful 	OPPPKVQP
Fhangover 	VPMPLPPP
Fhannah ^	TLOPPPPP
Fharmless 	MTPPPPPP
Fhas 	VONPNPPP
Fheaped with	VPPPNPMP
Fhearty 	QLSPPPPP
Fher 	XKOPOPPP
Fherb 	SKRPPPPP
Fherby 	UKPPPPPP
Fhijiki 	PUOPLPPP
Fhint 	PWPPNLPP
Fhis 	XIPPOPPP
Fhl 	NTOPPPPP
Fhoisin ,	PKUPPPPP
Fhokkaido 	LSPPQPPP
Fhollandaise ^	MOVOOPPP
Fhome 	NXPPLPPP
Fhomemade ^	MPLPXPPP
Fhomemade _	VJPPPPPP
Fhoneycomb 	PSPPMPPP
Fhoneycomb ^	NMRPTPPP
Fhong 	MUPPOPPP
Fhorseradish 	OTNPPPPP
Fhot _	MVOPMPPP
Fhotdog 	SKPOSPPP
Fhummus and	LURPMPPP
Fi 	WNOOOOOO
Ficecream ^	OULQPPPP
Ficed 	KSQQSOOO
Ficed ,	LNWPOPPP
Ficed ^	PPMUPPPP
Ficed _	OVLPOPPP
Ficed with	UNOOOPPP
Ficing 	LTSPMPPP
Ficing on the	UMOOOPPP
Fie 	VNOPMPPP
Finch 	HPPPYPPP
Fincl 	UOOPMPPP
Findividual ^	LPPPTPPP
Fingredient 	TOLPRPPP
Finnocent 	LTTPMPPP
Finside 	KUPPPPPP
Finside ^	WPOPKPPP
Finstant 	LTOPRPPP
Fitem 	QPOPMWNP
Fits 	VONPNPPP
Fitsu 	LTPPPPPP
Fjacket 	ONOPUPPP
Fjam 	PONPTPPP
Fjam ,	PVNPNPPP
Fjam and	PTMPPPPP
Fjan 	SONPPPPP
Fjapanese 	SSLPNPPP
Fjar 	PTOPRLOP
Fjeonju 	LPTPPPPP
Fjerseymike 	VJPPPPPP
Fjo 	VLOPPPPP
Fjuice 	TOMPQPPP
Fjuice ^	PKQRRPPP
Fjuicy 	YINPPPPP
Fjumbo 	QSRPQJOP
Fjust 	XNNONPPP
Fkadala 	PVPPJPPP
Fkala 	PPVPKPPP
Fkale 	TSLPMPPP
Fkale and	PLUPOPPP
Fkangkong ^	PUOPLPPP
Fkat ,	UOMPPPPP
Fkcal ^	YMOMOPPP
Fkena 	SMPPPPPP
Fkey 	OOTPNPPP
Fkhus ^	NPNPUPPP
Fkimchi ^	PTIPSPPP
Fkinako ^	PTQPLPPP
Fkind 	LTPPPPPP
Fkind ,	VPPPJPPP
Fkingfish 	MOUPNPPP
Fkiwi and	PPSPMPPP
Fkoala 	LTPPPPPP
Fkonbini 	LVOPOPPP
Fkorean 	NYMPMPPP
Fkuah 	PUMPNPPP
Fl :	XOPPPLOP
Fl ^	OPPPLPUP
Flamb 	MNYPMPPP
Flamb and	PQNPQPPP
Flap 	QLSPPPPP
Flarge 	LSNPMPSR
Flarge _	NROPQSLP
Flate 	KPPPVPPP
Flatte ,	SNOPPPPP
Flavender 	SMOPQPPP
Flayer 	KOOPWPPP
Flayer ^	VPOPKPPP
Flayer of	ZOMPKPPP
Flayered with	WPOPLPPP
Flayover in	TLPPPPPP
Fleaf ^	OUMPSPMO
Flean ^	NPLPWPPP
Fleather 	UPOPMPPP
Fleek 	PMMPVPPP
Fleftover 	\\JLPOPPP
Flemon and	QSRPKPPP
Flemonade ^	OKSPSPPP
Flemuni 	VLNPPPPP
Flentil 	NOOPTPPP
Flepinja ^	LQSPPPPP
Fless 	JPZPMPPP
Flevel 	TOUPPLMP
Flight ,	SLMPTPPP
Flight or	OPJPWPPP
Flightly 	JQSPRPPP
Flimau 	PSMPPPPP
Flime 	POKPVPPP
Flime and	PTPPLPPP
Flittle 	WNPPNNOP
Floaded with	WONPMPPP
Flol ^	SPPPMPPP
Flondi ^	LVPPOPPP
Flong 	JRUPPPPP
Flot of	YNLPNPPP
Flotus 	QNUPLPPP
Flouisa 	KUPPPPPP
Flowfat (	OPJPWPPP
Flowsalt ^	PPNPRPPP
Flowsugar 	MOVPNPPP
Flunch 	TMOPQPPP
Fluscious 	TLPPPPPP
Fm 	UOOPMPPP
Fm ^	YONPKPPP
Fmackerel 	PPTPLPPP
Fmade with	VPOPKPPP
Fmadeleine 	VJPPPPPP
Fmakan 	ULPPPPPP
Fmalt ^	NVOPMPPP
Fmanner 	KUPPPPPP
Fmargarine ^	PLMPWPPP
Fmarigold 	JVPPPPPP
Fmarinara 	OVOPLPPP
Fmarinated in	VOLPOPPP
Fmarmalade ^	MUOPOPPP
Fmarmite ^	PUPPLPPP
Fmartini ^	PNNPTPPP
Fmasala and	PPJPVPPP
Fmascarpone ^	PULPPPPP
Fmascarpone and	ONSPPPPP
Fmash 	RRMPPPPP
Fmash ^	NNUPPPPP
Fmata 	OTQPMPPP
Fmatcha 	MMRPUPPP
Fmatcha ,	QLVPMPPP
Fmattha ^	PTLPPPPP
Fmayonnaise 	OPLPUPPP
Fmeal 	VMOPPPPP
Fmeal ^	LPPPTPPP
Fmeal with	JPPPVPPP
Fmeat 	LQTPPPPP
Fmeat ,	ONMPWPPP
Fmedium 	LRRPNTOO
Fmedium ^	PPNPJPZP
Fmedium _	VOOPONOP
Fmedium with	PPWPOOKP
Fmei 	UPNPNPPP
Fmelon 	SJSPPPPP
Fmelting 	UKPPPPPP
Fmexican 	MWKPRPPP
Fmicrowave 	KUOPQPPP
Fmild ^	NOSPPPPP
Fmilk ,	PTLPRPPP
Fmince ^	UONNPPPP
Fminced 	LQUOQOOP
Fmini 	KXNOROPO
Fmini ,	PPNPMPVP
Fmint 	PPTPMPPP
Fminus the	YOMPLPPP
Fminute 	JUOPRPPP
Fmirchi 	OWLPNPPP
Fmiso and	PLTPPPPP
Fmixed ^	VPLPOPPP
Fmomo 	QOUPKPPP
Fmomo and	WKOPPPPP
Fmon 	TLPPPPPP
Fmoong 	OQTPLPPP
Fmore 	SLTPOPPP
Fmountain 	OPLPVPPP
Fmr 	UKPPPPPP
Fmrs 	WKOPPPPP
Fmrt ^	RPOPPPPP
Fmtr 	LTPPPPPP
Fmuffin 	VKMPSPPP
Fmugful of	ULPPPPPP
Fmum 	UMPPOPPP
Fmunchy 	TLPPPPPP
Fmuscat ^	LSUPLPPP
Fmustard and	PJWPPPPP
Fmutton 	TLUPLPPP
Fmutton and	PLRPSPPP
Fmy 	XLQONOOO
Fnana 	JUSPNPPP
Fnasi 	NVOPNPPP
Fnatto 	MVOPNPPP
Fnear 	UOOPMPPP
Fneep 	PUOPMPPP
Fnegi ^	LPUPOPPP
Fnest 	XKNPOPPP
Fnewton ^	UONPOPPP
Fnip of	UKPPPPPP
Fno _	TPPPLPPP
Fnon 	PPMPUPPP
Fnondairy 	NOKPYPPP
Fnonfat with	LPSPQPPP
Fnoodle 	TNMOSPPP
Fnoodle in	OOWPLPPP
Fnut ^	SKMOUPPP
Fnutmeg ^	KSRPOPPP
Fnutty 	VKOPPPPP
Foat 	NRSORNOO
Foat ^	PMVPNPPP
Foaxaca 	OMUPPPPP
Foct 	SNPPOPPP
Foctopus 	MOXPLPPP
Foff the	TPPPMPPP
Foffal 	POUPLPPP
Foffice 	WKOPPPPP
Foil 	QNQROPPP
Foil ^	PNKQVPPP
Foil and	PMUPOPPP
Fonion and	OMVPMPPP
Forange ,	PSSPJPPP
Forchard 	WLOPOPPP
Forder 	VPOPONOP
Forder #	UPPPPMPO
Foriginal with	IPSPSPPP
Fother 	LPOPUPPP
Fover 	VQTPFPPP
Foyster 	QSSPJPPP
Fp 	VMOPPPPP
Fpack of	ONPPMTSP
Fpagi 	ULPPPPPP
Fpan 	IVQPOPPP
Fpancake 	QOQPOPPP
Fpandan 	OOUPMPPP
Fpanini ^	QLNPVPPP
Fpapad 	PWOPJPPP
Fpapadum ^	PMTPOPPP
Fpapaya 	OTNPOPPP
Fpari ^	TOMPOPPP
Fparmesan ^	NWOOMPPP
Fpart 	KSQPQPPP
Fpassionfruit ^	PLWPMPPP
Fpasta 	ROOPRPPP
Fpasta ^	NLQPUPPP
Fpastel 	TMOPPPPP
Fpastry 	ROKPTPPP
Fpatty 	QMNPTPPP
Fpatty ,	ROKPTPPP
Fpayday 	VMOPOPPP
Fpea 	SHRPSPPP
Fpea in	WLPOPPPP
Fpeanut and	QOQPOPPP
Fpear and	NMPPUPPP
Fpeel 	KPRPSPPP
Fpeel ^	JPQRSPPP
Fpeeled , madewith	OPMPTPPP
Fpeeled ^	NPTPNPPP
Fpeeled and	OPUPMPPP
Fpepper 	WOJPRPPP
Fpepper and	OKYPNPPP
Fpepperoni ,	PPKPUPPP
Fpepperoni ^	PLWPNPPP
Fperfectly 	ULPPPPPP
Fperilla ^	OOSPOPPP
Fperinaise ^	MTQPMPPP
Fpesto and	PUMPNPPP
Fpetit 	PVOPKPPP
Fpickle 	PULPOPPP
Fpickle on	PKPPUPPP
Fpickled 	LPTPQPPP
Fpie ^	QNMPTPPP
Fpie in the	TLPPPPPP
Fpiece 	WPPPMONP
Fpig 	MSQRMPPP
Fpig in	LSROPPPP
Fpigeon 	OONPTPPP
Fpillowy 	WKOPOPPP
Fpink 	KTSPOPPP
Fpint of	LLPPPYPP
Fpiping 	TNOPPPPP
Fpistachio ^	PPTPLPPP
Fpistachio and	PPSPNPPP
Fpita with	OMWOMPPP
Fpizza 	PMQPRPPP
Fplain 	EZTPOOPP
Fplain ^	YMNPLPPP
Fplain and	VPKPOPPP
Fplant 	OOMOWOOO
Fplate 	ORPPRMRO
Fplate :	PPOPUOMP
Fplate with	OPPPVPLP
Fpod ^	JPUPRPPP
Fpod of	XHPPPPPP
Fpoint 	WKPPPPPP
Fpolenta ^	NTOPNPPP
Fpomegranate 	PTOPNPPP
Fpopper ^	OUOPMPPP
Fpork ^	OMUPPPPP
Fpork and	NNRPSPPP
Fport ^	TNOPPPPP
Fportion ^	KPPPPPUP
Fpot 	QRPOUMLO
Fpot ^	OOOPLPWP
Fpot of	MNOPOXPO
Fpotato ,	PKRPTPPP
Fpotato and	POTONPPP
Fpotato with	PLOPUPPP
Fpret 	KVPPPPPP
Fprof 	TLPPPPPP
Fprotein 	TOKOUOOO
Fprotein ^	LPOPUPPP
Fprovolone ^	PMUPOPPP
Fpu 	NUOPNPPP
Fpudding 	UNOPNPPP
Fpuerto 	NPNPUPPP
Fpuff 	OLTPRPPP
Fpuree 	NOOPTPPP
Fquad 	LPTPQPPP
Fquail 	PLUPNPPP
Fquartered ^	OPUPLPPP
Fquartersugar 	PPTPMPPP
Fquartersugar ^	NPUPNPPP
Fquest 	MTPPPPPP
Fragu ^	PMOPTPPP
Fraisin ,	PPLPTPPP
Fraisin ^	OLRPTPPP
Framekin of	UKPPPPPP
Frandom 	TLPPPPPP
Frasam 	PUOPLPPP
Frasher 	ZINPPPPP
Fraspberry 	QSJPSPPP
Fratatouille with	MTPPPPPP
Frated 	VLOPOPPP
Frather 	UPPPLPPP
Fraw 	KWQPOOPP
Freading 	TMPPOPPP
Fready 	HTRPRPPP
Freally 	ULNPPPPP
Fred 	OLVPQOOO
Freducedfat ^	PPJPWPPP
Freese and	VLNPPPPP
Frefried 	NUNPOPPP
Fregular 	ORSPNNQP
Fregular ,	OPUPNOPO
Fregular ^	NPQPMPRR
Fremoulade ^	LOUPPPPP
Fremoulade and	OVMPPPPP
Fremoved ^	LPPPTPPP
Frestaurant ,	QNMPUPPP
Frestaurant ^	SPKPRPPP
Frice 	QTQNMOOO
Frice +	PQLPTPPP
Frice _	[LKPNPPP
Frice and	PWPOLPPP
Frice with	KPQOVPPP
Fring 	OPPPUNNP
Frinsed 	MPTPOPPP
Frinsed ^	OPTPMPPP
Fripe 	XKMPQPPP
Frisotto 	KUOPRPPP
Frm 	UPMPNPPP
Froasted 	LRPOVOOO
Froasted ,	NPTPOPPP
Froasted ^	QPVPJPPP
Froasted in	VONPNPPP
Froe 	OPVPLPPP
Frokeby 	LTPPPPPP
Froll 	RMKPWPPP
Froll of	YGPPPPPP
Frolled ^	SPMPPPPP
Fromaine 	ZIQPMPPP
Frooibo 	OTOPNPPP
Froot 	LSQPQPPP
Frose 	PKTPRPPP
Froti ^	PXKPNPPP
Frotli 	PJVPPPPP
Frotli ^	PSMPPPPP
Froux 	LPUPPPPP
Frow 	WPPPMMPP
Fruby 	VMOPNPPP
Frump ,	LPTPPPPP
Frutabaga ^	OUOPMPPP
Frutabaga and	POTPNPPP
Frye 	RSRPLPOP
Frye ,	QONPSPPP
Fs 	UMPPNPPP
Fsabja 	OMUPPPPP
Fsabzi ^	PLNPVPPP
Fsaffola 	LTPPPPPP
Fsaffron 	TOPPMPPP
Fsage 	NSMPSPPP
Fsage ^	PNXPKPPP
Fsalad 	NULPRPPP
Fsalad ,	PXKPNPPP
Fsalad and	OWOPLPPP
Fsalad with	MMOPWPPP
Fsalami 	PWNPLPPP
Fsalmon ^	NOVPNPPP
Fsalmon and	KRXPLPPP
Fsalmon on	PLTPPPPP
Fsalt ^	PQJPTPPP
Fsambal ^	OTTPJPPP
Fsan 	UMMPQPPP
Fsandwich ^	PLOPUPPP
Fsardine on the	VJPPPPPP
Fsauce ,	PLNPWPPP
Fsauce ^	NMPSTPPP
Fsauerkraut 	MUQPNPPP
Fsauerkraut ^	NVNPNPPP
Fsausage and	MOVOOPPP
Fsausage in	OGYPPPPP
Fsauteed 	SVIPOPPP
Fsavory 	SMPPPPPP
Fsaw 	TMPPPPPP
Fscallion 	ONQPSPPP
Fscallion ^	OMUPOPPP
Fschmear of	UKPPPPPP
Fscoop of	NMSPOTOP
Fscooped 	SROPLPPP
Fscooped with	OOUPNPPP
Fscrambled , or	PPLPTPPP
Fsea ^	WNNNOPPP
Fseasoning ^	POMOUPPP
Fsecond 	RMPPRPPP
Fseed 	PNKPVPPP
Fseed of	VJPPPPPP
Fseedless 	LRQPQPPP
Fseltzer ^	OUOPLPPP
Fsemi ^	NMUPPPPP
Fsemiskimmed ^	POSPNPPP
Fseparately ^	UPPPLPPP
Fserving of	ONPPPUPP
Fset 	MMNPYPPP
Fset with	TPOPMPPP
Fshady 	UKPPPPPP
Fshaped 	QLNPVPPP
Fsheet 	MSOPSOPP
Fshell ^	GPRSUPPP
Fshell with	UPOPLPPP
Fshelled 	LSRPOPPP
Fshelled ^	PPUPKPPP
Fshihlin ^	UOPPLPPP
Fshort 	TLOPRPPP
Fshort and	VOMPNPPP
Fshot 	PPOPVLOP
Fshredded 	MTSPMOPP
Fshrimp 	NSQOPOPP
Fshrimp ,	PNWPKPPP
Fside 	QTMPRNOP
Fside of	UONPOQOO
Fsilky 	XIPPPPPP
Fsimmered in	WPNPKPPP
Fsimmered with	VOOPLPPP
Fsingle ^	VPPPKPPP
Fsixinch with	PPPPLPUP
Fsizzling 	XKNPPPPP
Fskin 	MOUPOPPP
Fskin ^	GPPUUPPP
Fskinless 	PONUNPPP
Fskinless ^	NOKWPPPP
Fskinless with	LPPUOPPP
Fskip the	WLOOOPOO
Fskipped the	WNMPNPPP
Fskyr 	LWOPNPPP
Fslaw ^	OQMPRPPP
Fsleigh 	MPPPTPPP
Fslice 	NPOPVKSP
Fslice of	NLOPOZNP
Fslimfast ^	PPMPTPPP
Fslow 	RTNPLPPP
Fsmall 	OSPOMRNS
Fsmall ^	MOPPJOYR
Fsmall and	PPOPOOUO
Fsmashed 	NXNPLPPP
Fsmith 	MTPPPPPP
Fsmoked 	MRSPPPPP
Fsmoky 	TJSPPPPP
Fsmoothy ^	ONPPSPPP
Fsnack :	RNPPPPPP
Fsnap 	TKQPPPPP
Fsoaked in	VONPMPPP
Fsoda ^	PLTPPPPP
Fsoft 	OKWPPPPP
Fsoft ^	SPJPSPPP
Fsoftened ^	PPUPLPPP
Fsome 	XMNPNPPP
Fsomeone 	UOOPMPPP
Fsoup 	UNOQNPPP
Fsoup .	SMPPPPPP
Fsoup ^	NNOQUPPP
Fsoup and	MQNPTPPP
Fsoup madewith	VMPPMPPP
Fsoup with	NPVOMPPP
Fsourdough ^	OVPPMPPP
Fsouth 	KUPPPPPP
Fsoy ^	PMWPLPPP
Fspaghetti ^	PMMPWPPP
Fsparkling 	SMNPTPPP
Fspecial 	KOSPSPPP
Fspice 	TLPPPPPP
Fspiced 	UIRPPPPP
Fspicy with	KPUPPPPP
Fsplash of	PPOPOUMP
Fsponge 	SMTPLPPP
Fspray of	TLPPPPPP
Fspread 	IQPPVPPP
Fspread ^	LPTPQPPP
Fspread and	MPPPTPPP
Fspread with	XOOPIPPP
Fsprinkle 	OVPPOMPP
Fsquare ^	UPOPQPLO
Fsquash 	NOOPUPPP
Fsqueezed 	VNOPNPPP
Fstale 	KPVPPPPP
Fstarch 	PMOPUPPP
Fsteak ^	MUNPPPPP
Fsteak and	RMOPRPPP
Fsteamed 	JZOONOPP
Fsteamed ,	NPUPNPPP
Fsteamed ^	ONUPNPPP
Fsteamed with	WOMPMPPP
Fsteaming 	WJPPPPPP
Fstewed 	NXMPOPPP
Fstill 	[NLPLPPP
Fstir 	VPNPLPPP
Fstirfry ^	PKOPWPPP
Fstomach 	UPQPJPPP
Fstone ^	KNVSOPPP
Fstoned ^	OPVPLPPP
Fstore ^	WLOPOPOP
Fstrawberry 	NNRPRPPP
Fstrawberry ,	PTMPPPPP
Fstrawberry ^	NQTPMPPP
Fstreaky 	PNTPNPPP
Fstring 	OSLPQPPP
Fstrip ,	NPOPVOPP
Fstrip of	VONPLQPP
Fstroopwafel 	OSPPNPPP
Fstuffed with	WOLPNPPP
Fstuffing and	PMUPOPPP
Fstyle with	KPPPUPPP
Fsu 	LWNPPPPP
Fsub ^	PMUPNPPP
Fsubway 	MUPPPPPP
Fsubway ^	YMOONPOO
Fsugar on	QRSPJPPP
Fsugarfree 	MPTQNPPP
Fsugarfree (	OPKPWPPP
Fsugarfree _	MVLROPPP
Fsugarfree with	JPXPOPPP
Fsummer 	PUQPJPPP
Fsun 	SLSPOPPP
Fsunday 	ULOPOPPP
Fsuper 	JVRPOPPP
Fsurf and	LTPPPPPP
Fsushi ^	NRPPPPPP
Fsushi and	LTPPPPPP
Fsweet ,	WJOPPPPP
Fsweet and	KRXPLPPP
Fsweetened with	VNJPRPPP
Fsyrup 	TQKPRPPP
Ft 	ULNPRPPP
Ftablespoon 	OPOPMUQP
Ftahini ,	PMQPSPPP
Ftajin 	NWOPLPPP
Ftajin and	PUKPPPPP
Ftall 	KOPPNXQP
Ftamarind 	PUKPPPPP
Ftangy 	WJOPPPPP
Ftart ,	ULPPOPPP
Ftartar ^	MNTROPPP
Ftaste of the	UKPPPPPP
Ftawa 	ISPPTPPP
Ftea 	TMNPRPPP
Ftea :	UKPPPPPP
Ftea and	HWPPQPPP
Ftea with	IZOPNPPP
Fteh 	OVMPOPPP
Ftelur 	PXLPLPPP
Ftempeh ,	PMSPPPPP
Ftemperature ^	LPPPTPPP
Ftempura 	PNSPPPPP
Ftender 	VNNPPOPO
Fteriyaki 	MOUPPPPP
Fthick 	PTTORJNO
Fthickened with	VPOPLPPP
Fthigh and	OOTPNPPP
Fthin 	RSSPOJPO
Fthin ^	PPPPUPLP
Ftho ^	UOPPMPPP
Fthum 	PTOPMPPP
Fting ^	LUOPPPPP
Ftip 	LPVPOPPP
Ftip ^	UNOPOPPP
Fto 	WOMPMPPP
Ftoast .	ULPPPPPP
Ftoast and	MWMPOPPP
Ftoast with	MPOPTPPP
Ftoasted 	FUUPQPPP
Ftoasted , with	OPVPLPPP
Ftoasted ^	VOMPNPPP
Ftoasty 	XHPPPPPP
Ftoffee ^	OOUPMPPP
Ftofu _	ORLPSPPP
Ftomato 	QMTOQOOO
Ftomato and	MROPSPPP
Ftopped with	UOLPRPPP
Ftopping ^	IPRRRPPP
Ftorn ^	OOUPLPPP
Ftortilla ,	PRKPSPPP
Ftortilla ^	PMQPSPPP
Ftotal ^	WOOPLPPP
Ftouch the	UPPPOMPP
Ftraderjo 	NUPPPOPP
Ftrimmed and	OPUPLPPP
Ftrip 	LTPPPPPP
Ftriple 	ISRPRPPP
Ftteokbokki 	NVLPQPPP
Ftub 	NRPPRKSP
Ftube 	VPPPLPOP
Ftully 	JVPPPPPP
Ftuna 	NSRPNPPP
Ftuna in	PKUPQPPP
Fturkey 	MWQPLPPP
Fturkey ^	WOJPPPPP
Ftwice 	IWPPPPPP
Ftwining 	LTPPPPPP
Ftzatziki ^	PSPPMPPP
Fume 	OQTPLPPP
Funder 	UPOPMPPP
Funsweetened 	MUQQMPPP
Fup ^	MPPPSPPP
Fupper 	LTPPPPPP
Fvanilla ^	MQOPSPPP
Fvanilla with	KPVPOPPP
Fvegan 	ISSPROPP
Fvegetable 	NTRONPPP
Fvegetable ,	OJPPXPPP
Fvegetable ^	PMRPQPPP
Fvegetable with	PPVPJPPP
Fvegetarian 	NUOPOPPP
Fvelvety 	TMPPPPPP
Fvermicelli 	PITPTPPP
Fvibe 	NPOPTPPP
Fvietnamese 	OUMPPPPP
Fwafer 	OQTPLPPP
Fwafer ^	MSLPTPPP
Fwaffle ^	QKSPPPPP
Fwaffle with	MSPPPPPP
Fwarm 	SQNPOPPP
Fwas 	YNOPKPPP
Fwashed and	MPTPPPPP
Fwater 	TJNPUPPP
Fwater +	OMUPOPPP
Fwater ,	LSNPTPPP
Fwater ^	POUOMPPP
Fwater and	PLWPNPPP
Fwe 	VOPPLPPP
Fwedge 	NWPPOMPP
Fwedge of	NLPPPXPP
Fweight ,	SPPPMPPP
Fwheat ,	PPUPKPPP
Fwheat ^	LOSPRPPP
Fwhey 	OSPPOPPP
Fwhey ^	PKSPRPPP
Fwhey and	PROPPPPP
Fwhich 	UPOPMPPP
Fwhile 	UPOPMPPP
Fwhipped 	ITTPQOOO
Fwhite 	MPTPROOO
Fwhite ^	OOMPVPPP
Fwhiz and	NPUPNPPP
Fwhole 	RRROOLQN
Fwhole ^	MPWPQPLP
Fwhole or	OPMPUOPP
Fwholefood 	UJPPQPPP
Fwholemeal 	LUTPMPPP
Fwholemeal ,	PNLPXPPP
Fwholemeal ^	RNTPLPPP
Fwholesome 	WJPPPPPP
Fwide 	LPUPOPPP
Fwild ^	PPLPTPPP
Fwine 	SMMPSPPP
Fwing 	QRKPRPPP
Fwiv 	UNOPNPPP
Fwow 	KSPPRPPP
Fwrap ^	TLOPQPPP
Fwrapped in	TPOPNPPP
Fwth 	VNOPMPPP
Fxiao 	VNMPOPPP
Fy 	VPLPNPPP
Fyam 	PKVPNPPP
Fyellow 	KSYPJPPP
Fyellow ^	PPJPWPPP
Fyerba 	JSRPPPPP
Fyoajung ^	TOPPMPPP
Fyogurt 	LOTPRPPP
Fyogurt and	OUMOOPPP
Fyoutiao 	OOTPNPPP
Fyoutiao ^	OXPPJPPP
Fyoutiao and	PLUPPPPP
Fzero ^	LPMPXPPP
Fzi 	WKOPPPPP
Fzone 	UNOPOPPP
F\u4e1d ^	MONPUPPP
F\u51bb\u67e0\u8336 	PVMPMPPP
F\u5206 	PPLPUPPP
F\u5364\u86cb ^	PTOPMPPP
F\u5473 	OPNPTPPP
F\u5473 ^	NPMPVPPP
F\u5473\u589e 	MTOPPPPP
F\u5634\u8fb9\u8089 ^	PTNPNPPP
F\u5976 	NPPSPPPP
F\u5988\u5988 	UKPPPPPP
F\u5c0f\u9f99\u867e 	XKPPMPPP
F\u62cc\u996d ^	PUPPKPPP
F\u663c the	UKPPPPPP
F\u6cb9\u6761 _	NNVPNPPP
F\u706b\u817f\u80a0 ^	PULPPPPP
F\u73cd\u73e0 ^	PSNPPPPP
F\u7c89 ^	MOPOUPPP
F\u8584\u8106 ^	MPSSNPPP
F\u8c46\u6d46 \u00b6	PSPPNPPP
F\u8d70 	UOOPMPPP
F\u8d70\u8471 ^	LOOWNPPP
F\u91cc 	VNOPNPPP
F\u98df\u3079\u3061\u3083\u3063\u305f ^	UOPPLPPP
F\u98df\u5497 	VNOPMPPP
F\u9985 ^	VONPMPPP
F\u9999 _	LPPTPPPP
F\u9ed1 _	KUPPPPPP
F\ub9db 	MPNPUPPP
G #0.002 	VOPPNOPP
G #0.003 	UMPPOOPP
G #0/00 	OLQPPXNO
G #0/00 ^	NOOOOOTS
G #00 colon	UOPPMOPP
G #01 	MNPONXPO
G #01 colon	UPPPPQKP
G #01 stop	[OPPPGOP
G #01 with	TPPPOLQP
G #01size 	ONPPOVOP
G #01size comma	PPPPONTP
G #02 	NOPOOWOO
G #02 and	RPPPQLQP
G #02 colon	RQPPTJOP
G #02 comma	TPPPOKSP
G #02 stop	ZOPPPOIP
G #02 with	NOOPQIYP
G #02size 	NMPPOVQP
G #03 and	TPPPOMQP
G #03 colon	YNPPOKPP
G #03 comma	SOPPOKTP
G #03 with	MPPPNLYP
G #04 colon	YNPPOLOP
G #04 with	NPPPNPUP
G #exact 	RMOOOXLO
G #exact and	NPPPNMZN
G #exact comma	NOPPNI\\P
G #exact line	OPPPNKZO
G #exact stop	POPPOMVO
G #unit 	OOPONYMO
G #unit ^	QOPPNOQS
G #unit and	NNPPONWP
G #unit comma	ROOOOJYO
G #unit line	PPPPPMTP
G #unit with	ROPPRIVP
G #w0 	ROQOPTNN
G #w0 and	MPOPNMVT
G #w0 comma	QPOPOLVP
G #w0 stop	VPPPOPJQ
G #w0 with	MPOPPLVS
G #w1 comma	XPPPPLMP
G #w1 with	VPOPOLQP
G #w1size 	NOPPOUQP
G #w2 	MQPOQVMP
G #w2 comma	WOPPPKPP
G #w2 stop	UPPPPMNP
G #w2 with	LOOPNMZP
G a 	RNOOPSPO
G a ^	NPPPRNSP
G a stop	YPPPPIOP
G a with	NRPPTGUP
G aunit 	QNOON[LO
G aunit ^	OOPPPNQS
G aunit and	LOPPOOXO
G aunit comma	SPPPPHUR
G chatter 	USPMRMNN
G chatter colon	[FPPQOPP
G chatter comma	RMPOUOOP
G chatter line	TLOPQPPP
G chatter with	eOOO@OOO
G chatter() 	PXPONMOO
G chatter(- 	RVPPPLNN
G chatter-- 	PMQOXNNO
G detail 	MYPOTLNN
G detail colon	SJPPTPPP
G detail comma	WFRQROOO
G detail line	OLXOOPPP
G detail stop	WNNPNPPP
G detail with	mLHOCOOO
G detail() 	SUPNPMNN
G detail() ^	OSMOTPOO
G detail() comma	ZHOPPPPP
G detail(- 	MYRORLMM
G detail(- and	MVQPMPPP
G detail-- 	PKPO[ONO
G energy 	NMPPRSLU
G energy ^	OOOPOOSS
G energy and	NPPPOPUN
G energy comma	QOPPNMYN
G energy stop	YPPPPLQJ
G food() 	WVRMLMMN
G food() and	HTWNSNOO
G food() colon	PNOPVOPP
G food() comma	NQPPVNOO
G food() line	IVLQUPOP
G food() stop	[LNPNOPP
G food() with	KRON[NOO
G food(- 	O[ROPLMM
G food(- with	MPUPPOPP
G food-) 	TQQOQNNN
G food-) and	OOPOWOOO
G food-) colon	RJMPYPPP
G food-) comma	QKJN\`NNN
G food-) line	OKJO^OOO
G food-) stop	UKOOTOPP
G food-) with	NJQPYOOO
G food-- 	PMPN\\NMN
G food-- with	OLMPZPOP
G food1 	PUSNPMNO
G food1 and	QOOOTOOO
G food1 colon	KPOPWPPP
G food1 comma	SMNOTOOO
G food1 stop	PNSPQPPP
G food1 with	^MPPGOOP
G food2 	WRPONMNN
G food2 and	HRSOVOOO
G food2 comma	OPMNZOOO
G food2 with	TTNOMOOO
G food3 	SVRNNMNN
G food3 and	MLVPQPPP
G food3 comma	HULOXOOP
G food3 line	PPIPXPPP
G food3 stop	SLPPROPP
G food3 with	JPUPSOPP
G measure 	OPNNPZMN
G measure ^	NOQOQNSQ
G measure and	POPOVLQO
G measure colon	TNOPTMNP
G measure comma	QPOOUJSN
G measure line	MPOPNOWP
G measure stop	XOOPSKMP
G measure with	SOTOMKTO
G measure() 	PMOOPXPN
G measure() comma	SWOOLMPO
G measure() with	RQOPUJPO
G measure(- 	NWOOSMNO
G measure-) 	KNOOUUOO
G measure-- 	ONNOZOOO
G milk() 	LWNOSOOO
G milk(- 	NUOOROOO
G milk-) 	OOOOVOOO
G seller 	K]POPMOO
G seller and	SNPPPOPP
G seller colon	[FPPPPPP
G seller with	QMSPOPPP
G seller() 	JYSOONOO
G seller(- 	NXRONMOO
G unknown1 	VPQOPNNO
G unknown1 stop	OMOPVOPP
G unknown1 with	[NOPIPPP
G unknown2 	WNQNRMNN
G unknown2 and	KQOPVPPP
G unknown2 comma	SKRPQPPP
G unknown2 stop	VMOPNPPP
G unknown2 with	eNLOGOOO
G unknown3 	YNPOPMNN
G unknown3 and	KQSOSPPP
G unknown3 comma	LZONPNOO
G unknown3 line	JZOPOOPP
Gand #01 	MPPPOUQP
Gand #02 	POOOOVMO
Gand #03 	OOPPOTOP
Gand #04 	QOPPMTOP
Gand #exact 	OPNPOWNO
Gand #unit 	NONON\\LO
Gand #w0 	PONPOVMR
Gand #w1 	LOPPOVQP
Gand #w2 	QLOONZNO
Gand a 	QOOOMVPO
Gand asize 	OOOPOUOP
Gand aunit 	TNOONUNO
Gand chatter 	VRROKNOO
Gand chatter with	XOIPQPPP
Gand detail 	OTSOMOOO
Gand detail comma	NMKPZPPP
Gand detail with	XMIPSPPP
Gand energy 	OSPPNVMN
Gand food() 	PLLOZOOO
Gand food() and	RUPPJPPP
Gand food() stop	RTPOKPPP
Gand food() with	RKOOVPPP
Gand food-) and	PKPPVPPP
Gand food-) comma	QKNOYOOO
Gand food-) line	PLOPVPPP
Gand food-- 	OOMOZOOO
Gand food2 	UKOOSOOO
Gand measure 	RQSPMOOO
Gand unknown1 	XOOOLOPO
Gand unknown2 	VROOLOOO
Gand unknown3 	VNPOOOOO
Gcolon #01 	OPOPUPMP
Gcolon #02 	OOOPOUNP
Gcolon #02 stop	OPPPPMVP
Gcolon #04 	WOOPRLOO
Gcolon #exact 	QPOPOSMQ
Gcolon #exact comma	PPPPPMTO
Gcolon #exact stop	OPPPPKXO
Gcolon #unit 	PPNPP^FP
Gcolon #unit line	PPPPPLTP
Gcolon #unit stop	OOOPPJYP
Gcolon a 	LPPPPUPP
Gcolon chatter 	YNPOLOOO
Gcolon chatter(- 	RKUPOPPP
Gcolon detail stop	LNTOUPOO
Gcolon detail with	UPMPNPPP
Gcolon detail(- 	OMYOMOOO
Gcolon energy stop	PPOPPNWM
Gcolon figure 	RNOPRPPP
Gcolon food() 	SPROMOPP
Gcolon food() colon	OTOPOPPP
Gcolon food() comma	QMWOOOOO
Gcolon food(- 	ONROROOO
Gcolon food2 	UNPOPOOO
Gcolon food2 comma	LOXPMPPP
Gcolon food3 comma	OOVPNPPP
Gcolon measure 	VOOPNPOO
Gcolon measure(- 	PLUPOPPP
Gcomma #0/00 	NONOOTSO
Gcomma #01 	NOOOOVQO
Gcomma #02 	PNOOOQRQ
Gcomma #02 with	OPPPPMTP
Gcomma #exact 	QOOOOWMO
Gcomma #exact ^	NOPPOMVQ
Gcomma #exact comma	RPPPPMRP
Gcomma #unit 	RMQOOaEM
Gcomma #unit ^	OOOPPMTS
Gcomma #unit comma	OOPPPIWS
Gcomma #unit with	PPPPPLVO
Gcomma #w0 	QOPOPSLR
Gcomma #w0 line	NPOPPNWN
Gcomma #w1 with	XPPPOMMP
Gcomma #w2 	SMOOOUPO
Gcomma #w2 ^	NPPPONSS
Gcomma #w3 	QNPPPUNP
Gcomma asize 	LOOPPSTP
Gcomma aunit 	SNOONYLO
Gcomma aunit comma	OPPPPLUP
Gcomma aunit with	PPPPPKVP
Gcomma chatter 	[LSNMNNN
Gcomma chatter and	QPUPKPPP
Gcomma chatter with	QONOUOOO
Gcomma chatter(- 	MYSOKOOO
Gcomma detail 	XROPJOOO
Gcomma detail ^	MNRPTPPP
Gcomma detail and	TOQPMPPP
Gcomma detail comma	KM[OQOOO
Gcomma detail with	TMLPTPOP
Gcomma detail() and	SNTPKPPP
Gcomma detail(- 	PURONOOO
Gcomma energy 	ROOPOWML
Gcomma figure 	VNOONPPO
Gcomma food() 	XLXNIOOO
Gcomma food() and	NPROUOOO
Gcomma food() colon	OVJPRPPP
Gcomma food() comma	NaINNOOO
Gcomma food() stop	RMSPOPPP
Gcomma food() with	OH\\POPPP
Gcomma food(- 	OVTOMNNN
Gcomma food(- and	PUPPMPPP
Gcomma food(- with	OXKPOPPP
Gcomma food1 	YMPOOOOO
Gcomma food1 with	VNOPNPPP
Gcomma food2 	WPUOIOOO
Gcomma food3 	SSROKOOO
Gcomma food3 with	POVPKPPP
Gcomma measure 	UMNOMTOQ
Gcomma measure comma	LOVPUMMO
Gcomma measure with	OPQPNMVO
Gcomma seller(- 	OYNOLOOO
Gcomma unknown1 	SOPOQOOO
Gcomma unknown2 	WOROMOOO
Gcomma unknown2 ^	MOUPOPPP
Gcomma unknown2 with	^OHONOOO
Gcomma unknown3 	^IOONOOO
Gcomma unknown3 comma	L^MOLOOO
Gline #02 	NOPPPVNP
Gline #02 colon	VPPPPLOP
Gline #02 stop	YOPPOKNP
Gline #exact 	OOOOOYKO
Gline #unit 	OOOOOYMO
Gline chatter 	YNNOMOPO
Gline chatter(- 	OVQOMOOO
Gline detail(- 	OYOOMOOO
Gline food() 	PTLOQPPP
Gline food() ^	OSQPOPPP
Gline food() colon	OVMPOPPP
Gline food() line	OVROLOPO
Gline food(- 	O[NOLOOO
Gline food3 	QUNPNPPP
Gline food3 stop	VMNPOPPP
Gline measure 	OOOOOYMO
Gline measure colon	VPPPPMOP
Gline measure(- 	OVNOOOOO
Gline seller(- 	PSOPOPPP
Gline unknown3 ^	LUOPPPPP
Gline unknown3 line	LZNONOOO
Gstop #01 	MOOOSSMR
Gstop #02 	KOPPPWPP
Gstop #03 	KPPPPWNP
Gstop #exact 	OPPPPZIO
Gstop #exact comma	PPPPPMTP
Gstop #exact line	PPPPPLTP
Gstop #unit 	ONOOOXOO
Gstop #unit line	PPPPPKXO
Gstop #w0 	NOOPOWNO
Gstop #w1 	KPPPOURP
Gstop a 	MPPPOUQP
Gstop aunit 	LOOPP[LO
Gstop chatter 	\\MPOMNOO
Gstop chatter(- 	M[MONOOO
Gstop detail 	RTMPPPPP
Gstop detail stop	VMOPOPPP
Gstop detail(- 	PXNOMOOO
Gstop energy 	OPPPPVNN
Gstop food() 	UQOOOOOO
Gstop food() ^	NTLPRPPP
Gstop food() and	OOTPOPPP
Gstop food() colon	PUMOOPPP
Gstop food() stop	N\`HOKPPP
Gstop food(- 	PWOOMOOO
Gstop food(- and	PYMPMPPP
Gstop measure 	SSRPMLMR
Gstop measure comma	NOMPRNVO
Gstop measure(- 	OWMPOPPP
Gstop unknown2 	TNRONOOO
Gstop unknown3 stop	MXNOOOOO
Gwith #01 	OPOPPVMP
Gwith #02 	UONOOTKO
Gwith #exact 	NOOOO^IN
Gwith #unit 	LNMOObJO
Gwith #unit ^	UPPPPQLN
Gwith #w0 	OQPOOUMO
Gwith #w1 	OOOOOYMO
Gwith #w2 	MMPOOXPO
Gwith a 	WOOOQNOO
Gwith asize 	VORPPLNP
Gwith aunit 	TNNONXMN
Gwith aunit ^	SPPPSMNP
Gwith aunit comma	UPPPPMOP
Gwith chatter 	UNQOQNOO
Gwith chatter ^	UNROMPOP
Gwith chatter and	VOOPNPPP
Gwith chatter comma	YMROLOOO
Gwith detail 	QOVNPNOO
Gwith detail() 	PNUOPOOO
Gwith detail(- 	OQWNONOO
Gwith figure 	WMOPOPPP
Gwith food() 	VMTNONOO
Gwith food() and	QPXOKOOO
Gwith food() comma	QGWOVOOO
Gwith food() stop	STMPMPPP
Gwith food() with	MPSOROPO
Gwith food(- 	OQZNNNOO
Gwith food-) 	OOPOUOPO
Gwith food-) and	O^PPDOPP
Gwith food-) colon	PNNPUPPP
Gwith food-) comma	NNROVOOO
Gwith food-) line	OMPOUPPP
Gwith food-) with	NMYPNPPP
Gwith food1 	RRROMOOO
Gwith food2 and	RNSPNPPP
Gwith food2 comma	RMSOROOO
Gwith food2 with	ONVOOOPP
Gwith food3 	RSQOMOOO
Gwith food3 and	MQXOMOPO
Gwith food3 comma	SLQPQPPP
Gwith food3 stop	UMNPPPPP
Gwith measure 	UMTONRMN
Gwith measure ^	ZONPNOMO
Gwith unknown2 	SNUOMOOO
Gwith unknown2 ^	UNMOQPOP
Gwith unknown3 	SOSONOOO
Gwith unknown3 ^	TOQONPOP
Gwith unknown3 and	NRTOOOOO
Gwith unknown3 comma	YKOOOOOO
Gwith unknown3 stop	WLOPOPPP
Gwith unknown3 with	VLPPOPPP
H#0.003 	MWOPPMPP
H#01 	SWPNJPOO
H#01 _	TLMPSPPP
H#01 with	MZJPOPPP
H#02 	NYRNOONN
H#02 ,	PLSPOOSQ
H#02 -	VRNPPLOP
H#02 :	OMTOTNOO
H#02 and	QTOPOPNP
H#02 in -	PPPPWNLP
H#02 of	VOMPPOPP
H#02 with	OSROOOOO
H#02size 	UUIPPPNP
H#03 	PSQOQNNO
H#03 :	]NOONLNO
H#04 	SLKOXPOP
H#04 -	RPKPXKPP
H#04 :	\\NOOOLNO
H#05 	PKMOYPPP
H#05 -	RPNOYLLO
H#exactg 	H^VNJTLM
H#exactg +	N^JOMPNO
H#exactg ,	PWONLULN
H#exactg , then	N]LONOOO
H#exactg -	PUKPPPQO
H#exactg /	NUNOOQOO
H#exactg ;	N[JOOPOO
H#exactg and	N^JOMRNN
H#exactg madewith	PJVPPPPP
H#exactg of	[UMNMLNN
H#exactg with	LVOPOQOP
H#exactg \u00b6	TVMOMOOO
H#exactjin 	LNPPPWPP
H#exactlb 	TTLPPMOP
H#exactml 	KOZPNOPP
H#exactml of	PTLPPPPP
H#exactoz 	JUVPNPNO
H#exactoz of	TJRPPPPP
H#unitbite of	XLPPPLPP
H#unitbottle of	LUPPPPPP
H#unitbowl 	RVKPOOOP
H#unitcup 	IUUOPOPO
H#unitcup of	]LKOOOOO
H#unitglass 	IXMROOQO
H#unititem 	MVNQOQOP
H#unititem _	SVIPOPPP
H#unitliang 	JPVPPPPP
H#unitpack 	LVOPOQOP
H#unitpack ,	UNOPOPPP
H#unitpiece 	NYMONRNP
H#unitplate 	WSIOOPOP
H#unitportion with	PQOPPPPP
H#unitpump 	OKWPOPPP
H#unitscoop 	MJ[POPPP
H#unitserving 	KXKROQPP
H#unitshot 	KOWPPPPP
H#unitslice 	K[ROMQNO
H#unitslice of	PL[OMNOO
H#unitsquare of	QULPOPPP
H#unitstrip of	UMOPOPPP
H#unittablespoon 	JSVPOPPP
H#unittablespoon of	PYKONPPP
H#unitteaspoon 	MQUPNPPP
H#w0a 	LVOOPPPP
H#w0half ,	ULPPOOOR
H#w0half _	ONLPVPPP
H#w0half of	WMPPPNOP
H#w0shared 	ZJOPNMRP
H#w0shared with	XONPONOP
H#w0sizehalf 	SRPPOPLP
H#w0split 	VLNPQPPP
H#w1 	WOROMNOO
H#w1 _	VKOPPPPP
H#w1 of the	MORPPOTP
H#w2 	UKPOTOOO
H#w2 _	RLNPVPPP
H#w2a 	OWMPNPPP
H#w2a of	VKPPPPPP
H#w3 	RRMOSNPO
H#x2 and	PUMPOPPP
H1 	PPSPMPPP
H196 	PMLPWPPP
H2% )	PNPPROQP
H60 	LOOPVPPP
H^ 	PZKMJZLN
H^ -	WPPPPKPO
H^ in	TROPOMPP
H^ on	VOPPOLPP
H^ so	XKNPNROO
H^ the	]HPPONPP
H^ with	XJOPOPPP
H^ \u2022	OSNPPPPP
Ha 	WUTMKMMM
Habout 	HLOOOTWS
Habsolute 	WPOKPPPP
Habsolutely 	TNPNPPPP
Hactual 	TTOMPMPP
Hactually 	IPPPPPXP
Hadded 	LTKOTSOP
Hafter 	XOQOPPKO
Hair 	JNNP[PPP
Haka 	GM_OPOPP
Hall 	YJLOTPNP
Halmond 	PKOPTQSO
Haloo 	RLOPRQOP
Halphabet 	TLPPPPPP
Halphonso 	PNLPWPPP
Halso 	JSOOPUQO
Ham 	IWPPPQPP
Hamericano 	RURPIOQO
Hamericano with	UOMPNPPP
Hamti 	RSOPKPPP
Hanmitsu with	OKUPPPPP
Hanna 	PVPPKPPP
Hanpan 	QSSPJPOP
Hany 	HPOXRPPP
Hanyway 	KQPPPUPP
Happle 	VPLPPOOO
Happle (	OPPPPMUP
Happle ,	VOOPNPMR
Happle and	WMOPNQOP
Happle with	TRLPPOPP
Happrox 	OPPPPONS
Hapricot 	PMPPXPLP
Hare 	VLPPPMQP
Harepa with	NMXPMPPP
Haround 	UNUOOOKO
Has 	YLPPPMOO
Hasahi 	LOLPYPOP
Hasam 	PUOPKPPP
Hasparagus 	PYMPMNOP
Hassembled 	UPPPPKPP
Hat 	lJKNOKKM
Hat the	cGKONOOO
Hate 	BRNOORZT
Hate the	LSNPPSQP
Hattap 	PPMPTPPP
Haunitbag of	MXNPOPOP
Haunitbed of	MWLPPPPP
Haunitbite of	[DPPPQPP
Haunitbowl of	OWOOOMPO
Haunitbowl with	MIYPPRPP
Haunitbox of	KRPPPPTP
Haunitcan of	NWMPOPPP
Haunitcorner of	VJPPPPPP
Haunitcup of	YNPONOOO
Haunitdollop of	QSMPPPPP
Haunitforkful of	TLPPPPPP
Haunitglass of	LZMPONPP
Haunithandful of	OPUPONPP
Haunitknob of	PKUPPPPP
Haunitladleful of	TLPPPPPP
Haunitpack of	MVNPPPOP
Haunitpacket of	KXMPPPPP
Haunitpiece of	OVMPOPPP
Haunitpot of	MTOPPPPP
Haunitscoop of	ONUPOPPP
Haunitshot of	JURPOPPP
Haunitside of	N]FPOPPP
Haunitslice of	OTRPOMPP
Haunitstack of	OMPPPTPP
Haunittablespoon of	MVPOOPOO
Haunittall ,	VKPPPPPP
Haunty 	UNMPPPPP
Havocado ,	OKWPNRMR
Haway the	TOPMPPPP
Hayam 	KROPUPPP
Hayam with	PKUPPPPP
Hb 	RQPPQNNP
Hbad 	TMPOPPPP
Hbag of	LTPPPPPP
Hbagel 	TTSPHNQO
Hbagel with	OXMPNPPP
Hbaguette 	TSRPJMQO
Hbailey 	SORPLPPP
Hbajji 	QPPPNMTP
Hbakar 	RPSPKPPP
Hbakar with	PSMPPPPP
Hbake 	SORPMPPP
Hbake ,	SOLPOPSP
Hbaked 	ITOPTORP
Hbaked in	MJZPOPPP
Hbamboo 	PPUPLPPP
Hban 	PLOPUPPP
Hbanana ,	RQPPLROP
Hbanana and	RQQPLQPP
Hbao 	RMVPLRMP
Hbao and	PUPPKPPP
Hbar 	VLZPIOMO
Hbar ,	QMTPMPSO
Hbar , with	PLLPXPPP
Hbarebell 	RPVPJPNP
Hbarli 	NOMOVPPP
Hbarra 	PTOPLPPP
Hbarra and	PVPPJPPP
Hbase of	KPUPPPPP
Hbasically 	JOXOPPPP
Hbasil 	QQLPQQOP
Hbasil ,	UMQPPNOP
Hbath with	PUKPPPPP
Hbatter 	PKOPVPPP
Hbc 	VOMOPPOP
Hbean ,	MNQPUPPO
Hbeautifully 	TONPPPPP
Hbeef 	MKRPXLSP
Hbeef _	MNOPVPPP
Hbeef and	OHUPVPPP
Hbeef or	POKPVPPP
Hbeef with	PPJPWPPP
Hbeehoon 	XRKPKPPP
Hbeer 	NPMPUPQP
Hbefore 	]NNOOLMP
Hbelly and	OLRPSPPP
Hbelvita 	PQOPMKXP
Hbeneath 	LPPPPUNP
Hbento 	SMTPKPPP
Hbento with	PLTPPPPP
Hberry 	QROPMPNS
Hbeside 	NPPPPUMP
Hbetween 	UMUOMNPP
Hbfast 	HSPPPPPT
Hbhaat 	RVMPKPPP
Hbhaat with	PROPPPPP
Hbhaji ,	OOKPWPPP
Hbhakri 	PTNPNKUP
Hbibimbap 	QLVPNPPP
Hbig 	TJOPQPSO
Hbing 	QNTPMPQP
Hbirthday 	KUPPPPPP
Hbiryani 	RRVPFOQP
Hbiscoff 	LPOPUPPP
Hbiscuit 	JQPPUQPO
Hbiscuit ,	OMUPPPPP
Hbit of	IWQPPOPP
Hblack 	NPIP[POP
Hblack and	OPMPVPPP
Hblackberry 	PQMPSROP
Hblanket ,	PMTPPPPP
Hblended with	OKWPOPPP
Hblini with	PVNPMPPP
Hblizzard 	PPVPIPQP
Hblood 	POMPTPPP
Hblue 	MOJPZPPP
Hblueberry 	RSMPOPPP
Hboard with	PKUPPPPP
Hboat 	PKOPVPPP
Hboil with	PLTPPPPP
Hboiling 	SPLOSPPP
Hbone in	ONMPVOQP
Hboth 	FPSPORWO
Hbother with	WMMOPPPP
Hbought 	UPPPPJQP
Hboursin 	PQSPLPPP
Hbowl 	UNWODROP
Hbowl (	WOLPNRMP
Hbowl _	NQNPSPPP
Hbowl of	ORTPKPPP
Hbowl with	PJYPOOPP
Hbowl \u00b6	PKVPOPPP
Hbraised 	POLPUPPP
Hbraised in	LNUPPPPP
Hbran 	QVOPMOOP
Hbread 	PXMPLNQP
Hbread , with	PJMPYPPP
Hbread and	RTMPJTOP
Hbreak 	KVOPMSPP
Hbreakfast 	HWOPPQOR
Hbreakfast of	NOUPLRPP
Hbreezer 	RPTPJPPP
Hbrew 	SPQPLRNP
Hbrewed with	OLVPPPPP
Hbroccoli ,	QPSPLRQN
Hbroccoli and	PUOPMPPP
Hbroccoli with	RRMPPPPP
Hbrought 	JRPPPUOP
Hbrought in	NWMOOPOO
Hbrown 	PPLPUPPP
Hbrowny 	VPQPJPPO
Hbrowny ,	UPPPONNP
Hbry and	RMPPQQPP
Hbuckwheat 	PNIPYPPP
Hbuldak 	POOPWOLP
Hbulgur 	PVNPLPPP
Hbun 	SSMPMNQP
Hbun ,	POTPTPMM
Hbun and	PUNPNPPP
Hbun with	NPVOMPPP
Hburger 	TQRPKOOP
Hburger and	RSQPKQOP
Hburger with	QMVPLPPP
Hburger with the	POLPUPPP
Hburned 	XPPPPOOJ
Hburnt 	PNOPSPPP
Hburrata 	OUNPKORP
Hburrata with	PULPOPPP
Hburrito 	PNSPMORO
Hburrito , with	PPIPXPPP
Hburrito with	PJWPOQOP
Hbutter and	PMSQOQOO
Hbuttered 	PMPPSPPP
Hbuttermilk 	QPTPKPQP
Hbuttery 	KWPPPPPP
Hby 	TLNOSSLO
Hby the	XMNPMPPP
Hcabbage 	QQVPGQPP
Hcabbage ,	LRUPNPPP
Hcaesar 	PHOPYQOP
Hcaesar with	PNVPMPPP
Hcaf 	NNOPVPPP
Hcake ,	ROOPSNPP
Hcake with	PVOPNOPP
Hcame with	NVKPPQPP
Hcane 	LONPVSOP
Hcannelloni 	TQPPKPPP
Hcappuccino 	TPTPJRMP
Hcappuccino with	ULQPOPPP
Hcaramel 	PJIP]POP
Hcaramel ,	QOLPSNTP
Hcarb 	TPPPPMPP
Hcardamom 	MNPPVPPP
Hcarne , with	PKPPUPPP
Hcarrot 	QMWPKPQO
Hcarrot (	PPSPMPLS
Hcarrot and	QKOOUQOO
Hcart 	LQLPWPPP
Hcasserole with	PMSPPPPP
Hcatfish 	PUOPKPPP
Hcauliflower 	QJOPVPPP
Hcevich of	POVPKPPP
Hcha 	NMNPWOQP
Hcha with	TJRPPPPP
Hchaat 	SMQPNRNP
Hchai 	ROSPMQOP
Hchai on	OOSPOPPP
Hchalk and	TOOOOPPP
Hchana 	QMQPQOPP
Hchapati 	PWOPINSP
Hchapati with	PTLPPPPP
Hcharred 	PQMPSPPP
Hchashu ,	NNTPPPPP
Hchawal 	TRNPLPPP
Hchawanmushi with	OLTPPPPP
Hcheddar ,	RPTPMMOQ
Hcheddar and	PIPPWPPP
Hcheerio with	PRNPPPPP
Hcheese 	PQNOSOQP
Hcheese )	PPPPPPJV
Hcheese , on	OPJPWPPP
Hcheese and	OJNQXOQP
Hcheese on a	PPVPKPPP
Hcheese with	NTPPOPPP
Hcheeseburger 	MPWPMPPP
Hcheeseburger and	LQPPNUPP
Hchef 	QLLPWPPP
Hcheong 	NJOPXPPP
Hcherry 	QQJPSQRO
Hchestnut 	OOVPKORP
Hchicken 	MNSPSPQO
Hchicken ,	NMTOTPQN
Hchicken , with	PKPPUPPP
Hchicken and	OMROTOOP
Hchicken with	NSLPRROP
Hchickfila 	PMNPUPPP
Hchikuzenni 	STMPMPPP
Hchili 	PJLPYRNQ
Hchili +	PULPPPPP
Hchili and	NNRPRPPP
Hchili with	PSOPOPPP
Hchilla 	PPPPPLUP
Hchilly ,	LPVPNPPP
Hchip 	PSPPMOQP
Hchip and	QUOPJRPP
Hchip with	OXLPMPPP
Hchipotle 	LOLPXQPP
Hchirashi 	UPPPNPNP
Hchobani 	NPMPUQOP
Hchocolate 	PJGP\`POP
Hchocolate , madewith	PPLPUPPP
Hchocolate and	SNPPRMPP
Hchocolate with	OQLPUPPP
Hchop 	PSRPKQQN
Hchop with	PZHPOPPP
Hchopped 	PKTPQPPP
Hchow ,	PLWPNPPP
Hchowder 	VPPPKRNP
Hchowder with	PSMPPPPP
Hchunk of	LNWPOPPP
Hchunky 	OONPUPPP
Hchutney 	QWOPHROP
Hchutney in	TPPPPLPP
Hcilantro 	QPKPUPMS
Hcinnamon 	QJIP]QOP
Hclam with	POKPVPPP
Hclass with	TRJPPPPP
Hclaw 	RNTPLPQO
Hclear 	OOOPSPPP
Hclearout 	LTPPPPPP
Hclementine 	QSOPJSOP
Hclif 	LPOPVPNP
Hcloud 	TKPPRPPP
Hcm 	KPPTRPPP
Hcoated ,	NPMOWPPP
Hcoated in	LH^POPPP
Hcocktail 	SKOPSPPP
Hcocoa 	SLNPTNRP
Hcoconut 	QLJPZPPP
Hcod on	TPPPPLPP
Hcod with	PSJPSPPP
Hcoffee 	TRNPKQPO
Hcoffee with	QTMPNQOP
Hcoho ,	OOMPUPPP
Hcoke and	VPPPPKPP
Hcole 	MPPPTPPP
Hcombining 	OPUMPPPP
Hcombo 	SOUPJPPP
Hcon 	JOUPRPPP
Hcone ,	POKPVPPP
Hcongee 	SUMPIROP
Hcooked , with	PKOPWPPP
Hcooked in	OMVPOPPP
Hcooky ,	OMLPYOPP
Hcooky , with	PKLPYPPP
Hcooky with	UQQPKOPP
Hcool 	TRKPOPPP
Hcorn 	NPQPRNRP
Hcorn on the	ONOPUPPP
Hcornmeal ,	MPJPYPPP
Hcotta 	TPPPLPPP
Hcouch 	TNNPPPPP
Hcourgetti 	PWOPKPPP
Hcovered in	LLZPOPPP
Hcrab 	OLJPZORP
Hcrab with	OTNPOPPP
Hcracked 	KPPPPUPP
Hcracker and	PTRPKPPP
Hcranberry 	PLRPRRNP
Hcraving 	ULPPPOPP
Hcrazy 	PPKPUPPP
Hcream 	SKOPSPQO
Hcream /	PUMPOPPP
Hcream of	OKMPYPPP
Hcrinkle 	NMPPUPPP
Hcrisp 	KYPPKRPP
Hcrispy 	PTIPVPOP
Hcroissant 	XTLPHPPP
Hcrumbly 	KUPPPPPP
Hcrumpet 	VRPPJPOP
Hcrumpet with	NVLPOPPP
Hcrunch 	MNPPUMSP
Hcrunchy 	NSLOUPPP
Hcrushed 	PPLPUPPP
Hcrusty 	MUPPNPPP
Hcu 	PNOPSPPP
Hcucumber 	POTPMPOQ
Hcucumber ,	OPSPNSOO
Hcucumber _	NPOPTPPP
Hcucumber with	PUMPNPPP
Hculture 	PMNPWOOP
Hcup 	ORWPHSNP
Hcup with	OTMPPPPP
Hcupbap 	PNVPLPPP
Hcurd 	QKTPPPMS
Hcurry 	QSLPQSLO
Hcurry ,	PPIPYOQP
Hcurry and	QWLPKRPP
Hcurry with	PVJPQPPP
Hcut 	NMOPYNPP
Hcut with	PJVPPPPP
Hdahi 	PUPPKPPP
Hdakgalbi 	TPOPNPPP
Hdakgalbi with	LXNPNPPP
Hdal 	SUOPJRNP
Hdal ,	PQOPPOKW
Hdal and	QSQPKPPP
Hdaliya with	PMTPOPPP
Hdark 	PPLPVPPP
Hdate 	PMQPRPPP
Hdaveshotchicken 	MPPPTMSP
Hday 	\\NQORHMO
Hday in	WOKPPOPP
Hdaz 	PLMPWPPP
Hde 	NNOOWPPP
Hdeal 	POXPIPPP
Hdecaf 	OMNPWPPP
Hdecaf ,	OOJPXPPP
Hdecaf , with	PMNPTPPP
Hdeli ,	LNTPOSPO
Hdeopbap 	WNQPMMPP
Hdeseeded and	PPSPNPPP
Hdevil on	MPPPTPPP
Hdidnt 	YPOPMLPP
Hdill 	PNLPVRNP
Hdinner 	IUPPQSMR
Hdinner _	IWPPPPPP
Hdinner with	RHZPNOPP
Hdip 	NTNPMTOP
Hdipped in	KXPOOQOO
Hdish 	LTPPQPPP
Hdog 	UOSPKRLP
Hdomino 	MLMPZPPP
Hdon 	ZOOPJNPP
Hdosa 	TQOPMLSP
Hdosirak 	OOTPMPPP
Hdouble 	FOTPXRNP
Hdouble ,	OPUPLSMP
Hdoughnut 	VORPJPPP
Hdoughnut with	PKVPPPPP
Hdouhua with	PWMPMPPP
Hdr 	UJPPRPPP
Hdrank 	LPPPPQVN
Hdressing ,	NQKPVPPP
Hdressing with	PPKPUPPP
Hdried 	RNLPUPPP
Hdrink 	UN]NCQOP
Hdrink (	LPLPZPPP
Hdrink , with	OKOPXPPP
Hdrink the	LNOXOPPP
Hdrop 	PLOPUPPP
Hdrumstick 	OTQPLNRP
Hdrumstick ,	MQJSVPPP
Hdry 	PXMOLROO
Hdry +	PTLPPPPP
Hdry ,	SVGPPPPP
Hdumpling 	PQMPNPVP
Hdumpling ,	TPMPOPPP
Hdumpling with	PUKPPPPP
Hdunkin 	NNPPUOPP
Hdurian 	QPOPPLTP
Hduring 	VMOPPPNP
He .	OIYPPPPP
Heach ,	OWKPOMSP
Heat the	MNPXNPPP
Heating 	KPPPPTQP
Hedamame 	PVNPKSMO
Hegg 	RSSOIORO
Hegg ,	NQUOKSMQ
Hegg , madewith	PPLPTPPP
Hegg , the	XMNPOOOP
Hegg in	PLXPNOOP
Hegg on	MMQPTRPP
Hegg the	MPVPNPPP
Hegg with	QQNPQPPP
Heggplant 	SNUPJPPP
Heggplant ,	JPTPSPPP
Heinspanner ,	PLUPPPPP
Hempanada 	MPPPONVP
Henergy 	aJPOLOLO
Henergy (	WMPPPPON
Henergy ,	QVLOOOOO
Henergy \u00b6	UPNPOPPO
Henjoyed 	JOPPP[OO
Hespresso 	WMPPMPPP
Hess 	UPPPPKPP
Hextra 	BfDMNTUP
Hezekiel 	NOOPUPNP
Hezme 	OVPPKPPP
Hf 	UNPPPMOP
Hfafda 	PTPPLPPP
Hfage 	HPLP\\PPP
Hfah 	OOUPNPPP
Hfairlife 	POMPUPPP
Hfalafel ,	MPUPOPPP
Hfalooda with	PLUPPPPP
Hfamous 	IQNPXPPP
Hfan 	RKUPMROP
Hfarmhouse 	PUSPKPNP
Hfastfood ,	OPNPVONP
Hfat 	ONNPXOPP
Hfeeling 	UPPPPLOP
Hfeta 	RLNPTOPQ
Hfeta ,	QPRPNQOO
Hfigure 	LQNNYQNO
Hfilled with	ICgOQOOO
Hfillet 	PSRPJNSP
Hfillet ,	NRQPNROP
Hfinely 	NONPUPPP
Hfinger 	RNOPQSMP
Hfinger ,	PQLPTNRP
Hfinish the	MOOUPPPP
Hfinished 	LPPPPQUO
Hfinished the	KQPPPPUP
Hfish 	PQLPVOON
Hfish and	RNOPSPPP
Hfish with	PPKPUPPP
Hfishball 	OOTPNPPP
Hfishcake with	PTLPPPPP
Hfit 	POOPTPNP
Hflake with	PSNPOROP
Hflaky 	MTPPPPPP
Hflan ,	POLPVPPP
Hflapjack 	SPPPLMTP
Hflat 	PPLPUPPP
Hflathead 	OTQPLPPP
Hflavored 	LJQOWPVM
Hflip 	ONVPLPPP
Hflour ,	JPRPUPPP
Hfluffy 	K[PPNLPP
Hfoam 	PIOPXPPP
Hfocaccia 	SOOPNTLP
Hfor 	[MNPOQJP
Hfor the	\\LNNMPOP
Hfragrant 	JVOPPQPP
Hfrancomanca 	LPPPTPPP
Hfranky with	NMUPPPPP
Hfrappuccino 	QPQPKOUP
Hfreekeh 	RRQPKPPP
Hfresh 	RMNPTPPP
Hfresh ,	NOLPWPPP
Hfreshly 	ULOPQPPP
Hfried 	OLMPYPPP
Hfried in	KOSPSPPP
Hfrittata 	PSPPIPTP
Hfrom 	QKXNQUIO
Hfrom the	\`MGONOLT
Hfroyo with	PTLPPPPP
Hfrozen 	SKLPXPNP
Hfru 	PMNPUPPP
Hfrugra 	PPTPLNRP
Hfruit 	LMRPVPPP
Hfruit ,	SSKPSLPP
Hfry 	STPPJLSQ
Hfryer 	NNNPVPPP
Hfull 	INQPPSTP
Hfull of	OLWOPPPP
Hfun 	SUNPJMRP
Hgai ,	PKUPPPPP
Hgammon 	PWNPKOQP
Hgarden 	RLNPTPPP
Hgarlic 	RMPPQPPP
Hgelato 	QPTPLOQP
Hgeorgia 	LPTOPPPP
Hget 	VOOPPNNP
Hghee 	SRNPMPPP
Hginger 	RIOPUPPP
Hgive 	UPPPPLPP
Hgiven 	TPPPPLPP
Hglace and	PUKPPPPP
Hglazed with	OLVPPPPP
Hglenfiddich 	MPPPUPNP
Hglossy 	GWROPPPP
Hgnocchi 	USMPPPKP
Hgnocchi with	OWKPNQPP
Hgold 	OMNPXOOP
Hgolden 	KUOPRPPP
Hgoldfish 	PTRPKPPP
Hgood 	OLNOVQQP
Hgoreng with	NOPPPUOP
Hgourd ) ,	MOUPOPPP
Hgousto 	POKPVPPP
Hgrabbed 	OPPPPRPP
Hgrain 	OLOPXPPP
Hgrain ,	NONPUPPP
Hgranola 	PTQPJMSQ
Hgranola ,	RPTPKPPP
Hgranola and	PTPPLPPP
Hgrape 	POQPMPTO
Hgrape ,	RRNPOOQP
Hgrated 	PKNPWPPP
Hgravy 	QRSPKPPP
Hgravy ,	QPJPUPMR
Hgreek 	PLKPYPPP
Hgreen 	ONMPYPMQ
Hgreen ) ,	MKOPYPPP
Hgreen ,	ONQPRQOP
Hgrey 	QLNPWNPP
Hgrilled 	UMJPUPPP
Hground 	NMNPWPPP
Hguan 	PLNPWPPP
Hgum 	PMVPMPPP
Hguo 	LOVPPPPP
Hgyg 	OOOPUOOP
Hgym 	KVOPPPPP
Hgyro 	PMNPVOPP
Hgyro with	QJUPPPPP
Hgyudon 	PSOPLPSP
Hhad 	CNQNOV[Q
Hhad _	IWPPPPPP
Hhad the	YKMOPPPP
Hhaidilao 	NRVPJPPP
Hhair 	SMPPPPPP
Hhalloumi 	RTOPKPPP
Hhalloumi and	PLOPUPPP
Hham ,	PRRPMPNR
Hham and	NHOP[PPP
Hhand 	MRMOTPPP
Hharissa 	POHPYPPP
Hharvest 	PKNPWPPP
Hhas 	SMVOPNNP
Hhash of	POVPKPPP
Hhashbrown 	OTNPMMUP
Hhashbrown ,	PQKPTPPP
Hhave the	VJNRPPPP
Hhazelnut 	PLMPWPQO
Hhead 	KNPPWQNP
Hhearty 	MTNPROPP
Hheinz 	NOPPVONP
Hheirloom 	PPMPSPPP
Hhellofresh 	POKPVPPP
Hheytea 	MOQPUOOP
Hhim 	SPPPPMNR
Hhobnob 	SRPPJPQP
Hhokke 	PVPPJPPP
Hhold the	NOLXPPPP
Hhole with	PVKPPPPP
Hhome the	WLOOPPPP
Hhomemade , with	PNMPUPPP
Hhoney 	NMMPYQNQ
Hhoroyoi 	PNTPNOQP
Hhot 	UMNOSPOP
Hhotdog 	SSOPKOQP
Hhotdog ,	OPUPLPPP
Hhsp 	POWPKPPP
Hhuajuan 	PUPPKPPP
Hhummus 	SRNPLRNP
Hi 	WMOPORON
Hice 	OORPRPMQ
Hicecream 	VQRPIONP
Hicecream ,	PMXPLPPP
Hiced 	SLPQNPQQ
Hicing on the	UNOPNPPP
Hidli 	ONQPOLWP
Hidli with	PXIPOPPP
Hie 	LNUPPSPP
Him 	VMPPPNPP
Him on	TPPPPLPP
Hingredient 	MMTPSPPP
Hinhaled 	LPPPPTPP
Hinjera 	NVNPOPPP
Hinside 	MOVPRNNP
Hinstant 	RJNPVPPP
Hinto 	IMTPYPOO
His 	VISOSMQO
His so	WNOOOOOP
Hit ,	OQNPOSPR
Hits 	VMTNONQN
Hjagariko 	PPXPHPPP
Hjalna 	PMMPUPPP
Hjam 	TSPPMOMQ
Hjan 	VPPPPPJP
Hjatz and	PTOPMPPP
Hjelly 	NMVPQPNP
Hjelly ,	PMMPVQPO
Hjelly madewith	PNUPOPPP
Hjelly on	OPVPPLPP
Hjerry 	ONNPUPPP
Hjicama 	PSPPLSNP
Hjinro 	LNPPVPPP
Hjuice 	UQNPNOPP
Hjuice ,	NPSPOPPP
Hjuicy 	MVPPNPPP
Hjump 	MPPPTPPP
Hjust 	?QZOPRSR
Hjust the	LVOOOOQP
Hk with	OVMPNPPP
Hkadhi 	PWPPIQPP
Hkahlua 	PPTPLPPP
Hkaisendon 	TPQPKPPP
Hkakigori 	PPWPJPPP
Hkala 	POMPTPPP
Hkari 	PPOPLPVP
Hkat 	PLTPPPPP
Hkatsu 	MMNPYOPP
Hkcal 	MOPPUPPP
Hkefir 	PQSPKORP
Hkefir with	PVLPOPPP
Hkfc 	OONPWNNP
Hkhichdi 	QRRPJLTP
Hkhus 	NPNPUPPP
Hkielbasa 	PSPPMPPP
Hkimbap 	NPVPKLUP
Hkimchi 	SWKPLQOP
Hkingsmill 	NOOPUPOP
Hkitkat 	SNTPLPNP
Hkiwi 	SRNPLQPP
Hkombucha 	PMXPKPQP
Hkon 	PPMPSPPP
Hkongguksu 	SPRPKPPP
Hkonnyaku 	NPTPNPMS
Hkopi 	NQMPTPPP
Hkorma (	UPMPNPPP
Hkronenbourg 	PNNPTPPP
Hkueh 	QLTPPNRP
Hkulcha 	PTOPLMSP
Hkun 	NNYPKPPP
Hkwayteow with	PLTPPPPP
Hl :	PUMPOPPQ
Hlababdar 	PPPPPUKP
Hlabneh 	PUOPLPPP
Hlady 	LOOPVPPP
Hlaksa 	TLSPMNRP
Hlaksa with	PLUPOPPP
Hlamb 	MMOOYPPP
Hlasagna 	VULPINRP
Hlasagna with	POLPTQPP
Hlater 	LPPPPTPP
Hlatte 	TRWPCQOP
Hlatte ,	PPPPOPSO
Hlatte and	VPPPOKPP
Hlatte with	TLTPONPP
Hlay 	MKMPZPPP
Hlayer of	KNXOPPPP
Hlayered 	MOUOPPPP
Hlayered with	NKYPOPPP
Hlayover in	VLNPPPPP
Hleaf ,	LPSPTPNP
Hlean 	MOMPVPPP
Hleek 	NNOPVOQP
Hleeuwen 	PKMPWPPP
Hleft 	TQNRPLNR
Hleftover 	LNXONPPP
Hleg 	NMQPRPRP
Hlemak 	QNUPLPPP
Hlemak with	QTKPPQPP
Hlemon 	PKJPZOPQ
Hlemon and	PLNPWPPP
Hlemongrass 	PPGPYPNR
Hless 	PPFPZPPP
Hlettuce 	OQVPLQOP
Hlettuce and	MTRPMQPP
Hlevel 	QPOPYOIO
Hliangpi 	NMVPNPPP
Hlight 	PQQORNPP
Hlight and	PNMPVPPP
Hlight or	NOPPUPPP
Hlike 	RKNOPKYR
Hlike ,	LOQOOXOO
Hlime 	TLIPYPOP
Hline 	PPPPPRNP
Hliver 	PRTPKPPP
Hlodeh 	QRQPLPPP
Hlog 	HPPPPXPP
Hlolly madewith	LOUPPPPP
Hlong 	LOLPZPPP
Hlontong 	SRRPJPPP
Hlorraine 	PQOPLOUP
Hlost 	UPPPPKPP
Hlot of	OPTONPPP
Hlowfat (	OPMPTPPP
Hlowsugar 	ROUQGPRP
Hlowsugar , madewith	OPLPVOPP
Hlox 	KUOPQPPP
Hluckin 	PONPTPPP
Hlunch 	JVNOPPPS
Hlunch _	KUPPPPPP
Hlunch of	HXPPPPPP
Hluwei 	POTPLPPP
Hm 	FPXPRPPP
Hmac 	PPOPNPTO
Hmac and	PNPPTPPP
Hmacaron 	RRSPJPPP
Hmackerel 	MTQPJTPP
Hmackerel and	PKPPWPPP
Hmackerel on	OUOPLQPP
Hmade 	D_OPQNOP
Hmade with	NJXPPQOP
Hmaggi with	OTLPOQPP
Hmake 	YJOPPOPP
Hmaking 	WKPPPOPP
Hmalatang 	NMYPLPOP
Hmanchurian 	ONVPLPPP
Hmandarin 	OQTPONPP
Hmango 	MNLP[OPP
Hmango ,	VRMPLPPP
Hmangu 	PVLPNPPP
Hmantou 	POPPPULP
Hmaple 	QLIP[PNP
Hmaple and	PNMPUPPP
Hmarksandspencer 	MNOPWPPP
Hmarmalade 	SSPPJPPP
Hmarrickville 	TPLPPPPP
Hmartini 	UORPOPMP
Hmartini with	PMTPOPPP
Hmasala 	SQKPPTMP
Hmash 	PXQPHPPP
Hmash ,	PSMPOSOP
Hmashed 	NOKPVRPP
Hmata 	PMMPVPPP
Hmate 	QOXPHOQP
Hmatzo 	MVNPPOPP
Hmayam with	PTLPPPPP
Hmaybe 	JPOOPNYR
Hmayonnaise and	PKQPTPPP
Hmayonnaise on	LPPPPUPP
Hmcdonald 	MPOPTPPP
Hme 	LRNPQVOP
Hme on	TOMPPPPP
Hmeal 	YJVPMKMR
Hmeal on	WNNPPMPP
Hmeal with	PGZPPPPP
Hmean 	LMWOPPPP
Hmeat 	MNSQRNQP
Hmeat ,	LMMOZPSM
Hmeat , madewith	LOOPVPPP
Hmeat and	JNOPYPPP
Hmeatball 	OOMPSOSP
Hmeatball ,	UQNPMPPP
Hmeatloaf madewith	PPLPTPPP
Hmedium 	KOLTVPPP
Hmedium with	PUKPPPPP
Hmee 	QMUPMPQP
Hmee with	TIUPOPPP
Hmeiji 	ONNPWPOP
Hmein 	ROOPOSMP
Hmelon 	PUNPMNSP
Hmelt 	TPQPIOSP
Hmenma 	PPVPJPPP
Hmerlot with	VNLPOPPP
Hmi 	QLTPPPPP
Hmian with	ONTPOPPP
Hmilk (	OOMPUOQP
Hmilk , with	PVJPPPPP
Hmilk and	RTIPMUOO
Hmilk in	TONPPPPP
Hmilk with	RJRPRQPP
Hmillet 	PLOPVPPP
Hmince 	OURPKQOP
Hmince ,	SNUPMNOP
Hmince and	PSSPJPPP
Hminced 	PPJPWPPP
Hminestrone 	VPPPJPPP
Hmint 	QKLPXPQO
Hminus the	CNJgOPPP
Hminute 	PMNPVPPP
Hmisfit 	PNLPUPPP
Hmiso 	ONKPYRNP
Hmisugaru with	PJVPPPPP
Hmix of	OOVPKPPP
Hmochi with	MWMPPPPP
Hmom 	ITQPSPPP
Hmomo 	OPTPNNRP
Hmore 	OUJORQQP
Hmorning 	ULPPPPPP
Hmortadella 	PSSPJPPP
Hmortadella and	PLPPTPPP
Hmostly 	LMXOPPPP
Hmozzarella ,	MQTPMNRP
Hmuesli with	NXMPNPPP
Hmuffin 	TUNPISMP
Hmuffin ,	OMLPXPPP
Hmukbang of	VJPPPPPP
Hmum 	NUPPPMPP
Hmusashi 	ONNPTPPP
Hmushroom 	POOPRRJU
Hmushroom , with	PWLPNPPP
Hmushroom _	PKOPVPPP
Hmustard 	OOJPXPOP
Hmustard ,	PTLPPQOP
Hmutton 	OMRPRPMS
Hmy 	XUJNPNNO
Hnaan 	PRPPNVJQ
Hnaengmyeon 	PNVPMPPP
Hnana 	TPSPIPPP
Hnando 	MOOPWONP
Hnasi 	NYMPLNRP
Hnatto 	PWNPJPPP
Hnatural 	POLPTPPP
Hneed 	TLPPPPPP
Hneep 	PTPPLPPP
Hnest 	QRPPPMQP
Hnew 	VLMPSPPP
Hnibbled 	JTPPPSPP
Hnibbled on	MPPPPTPP
Hnigiri 	PSOPMMTP
Hno 	HFGlUNMO
Hno .	YPOPRIMP
Hno _	JPOXPPPP
Hnonfat (	POMPUPPP
Hnonfat with	PUKPPPPP
Hnoodle 	SMXOJMRP
Hnoodle and	SRMPNQPP
Hnoodle in	TLTPONPP
Hnot 	[NLMTMNP
Hnot so	PLPPUPPP
Hnow ,	WOMPPOOO
Hnugget 	NRPPMOVO
Hnumber 	XPOPQKNP
Hnut and	NJQPVQPP
Hnutty 	JWOPQPPP
Ho 	LOMPYOPP
Hoat 	SNVONNOO
Hoat ,	TNPPMSPO
Hoat and	PJRPTQPP
Hoatcake with	OWKPOPPP
Hoatmeal 	VUKPLQNP
Hoatmeal , madewith	PPKPUPPP
Hoatmeal and	VOSPKMPP
Hoaxaca 	PPJPVPPP
Hochazuke 	PMUPOPPP
Hochazuke ,	OMVPOPPP
Hoct 	UPPPPNMP
Hoctopus 	RSQPKPPP
Hoden 	PNTPNNRP
Hoff 	TSPPONPL
Hoff the	UNNUOPKP
Hoffice 	SRPPPONP
Hokonomiyaki 	NOVPMPOQ
Hold 	PNKPYPNP
Holipop 	PNWPLPPP
Holive 	OQNPRSNP
Homelette 	WUJPJSMP
Homelette , with	PILP\\PPP
Homelette with	PYLPLQPP
Hone 	OORPVOLP
Honigiri 	OUOPJPSP
Honigiri with	OKWPOPPP
Honion 	OOWPLOOP
Honion , with	OUKPPRPP
Honion and	OLVPPPPP
Honion in the	UOLPPPPP
Honly 	CTNPPTZM
Hopened 	SPPPPMPP
Horange 	MQNPTOPP
Horange ,	SOPPNOPQ
Horiginal 	MONPVPPP
Horiginal with	PVKPOPPP
Hour 	TMPPPPPP
Hout 	LSORPOPP
Hout of	\\HPOPQKP
Hout of the	VPPPPPKP
Hout the	NML[OPPP
Hover 	BXVNOUNP
Hp 	TPPPPLPP
Hpachadi 	PSSPKPPP
Hpack 	TRUPGPNP
Hpacket 	MNWPNPPP
Hpadang 	RLXPLOOP
Hpancake 	SUNPJOQP
Hpancake -	SSJPPPPP
Hpancake with	OXLPNPPP
Hpandan 	PPIPWPPP
Hpanera 	OOOPUOOP
Hpani with	PLUPPPPP
Hpanini with	PLUPPPPP
Hpapaya 	MUPPNORP
Hpaper 	WOOPOLPP
Hparatha with	NVMPPPPP
Hparfait with	PLTPPPPP
Hparmesan 	PRRPKTMP
Hparmesan with	LSMPPTPP
Hparotta 	PSQPLMSP
Hpassed on the	VMNPOPPP
Hpast 	[PPPPILP
Hpasta 	QSNPPPPO
Hpasta , with	PMMPWPPP
Hpasta in	TPPPPLPP
Hpaste 	OTSPJPPP
Hpaste and	OLUPPPPP
Hpastrami on	OMNPWPPP
Hpastry 	LPMPWPPP
Hpastry ,	OPOPUNPP
Hpatty 	OTNPOSMP
Hpav 	RVNPJPPP
Hpav (	PNSPOPPP
Hpav ,	PLTPPROP
Hpav with	PIWPORPP
Hpea ,	POOPTNOR
Hpeach 	QOMPTOPP
Hpeach ,	WPPPMLOP
Hpeach and	RSOPMPPP
Hpeach in	NOXPLPPP
Hpeanut 	RKNOVPOQ
Hpear 	RRNPOQOO
Hpear ,	ROTPLOPP
Hpecan 	RNPPULPP
Hpeeled and	QOTPLPPP
Hpepero 	PPWPJOQP
Hpepper 	PPLPUROP
Hpepsi 	ONMPVPPP
Hper 	WPPPOPKP
Hpesto 	PONPSPMS
Hphilly 	NPMPUOQP
Hpho 	TOPPOPOP
Hpho ,	WPKPOPPP
Hpho with	PJWPOPPP
Hphulka 	PUNPMPPP
Hpick 	PPPPXLMP
Hpicked 	NPQPSMPP
Hpickle on	QLOPUOPP
Hpickled 	OOIPZPPP
Hpie ,	RKOPUMSP
Hpie with	NUOPOPPP
Hpig 	NPNOVPPP
Hpig in	MONPWPPP
Hpigeon 	OPMPTPPP
Hpilgrim 	PNLPWPPP
Hpillowy 	LVOPPPPP
Hpineapple ,	POQPOPKU
Hpiping 	UMPPOPPP
Hpita 	PVOPKSMP
Hpithla 	PVPPJPPP
Hpizza 	TPOPLNSP
Hpizza ,	LQNPUORO
Hpizza with	LMRPUPPP
Hplain 	NOQPUPNP
Hplantain 	ONVPKRPP
Hplate 	TNQPMOPP
Hplate of	NOTPLRPP
Hplate with	OG]PNPPP
Hplatter 	POXPIPQP
Hplatter with	PKVPPPPP
Hploughman with	PJVPPPPP
Hplump 	KVPPPPPP
Hpm 	NVNOORNP
Hpng 	PKXPNPPP
Hpoh 	PNLPVPPP
Hpok 	POTPLRPP
Hpoke 	JPPPXPPP
Hpongal 	RRSPKNPP
Hpopcorn 	TRNPJRPP
Hpopcorn ,	LOOPVNRP
Hpopcorn , with	OMOPVPPP
Hporchetta and	POPPRPPP
Hpork 	PNPOVNOO
Hpork ,	PNSPPPLT
Hpork , with	PLPPTPPP
Hpork and	OIPOZPPP
Hpork in	NNTPNRPP
Hpork with	QRKPTOPP
Hpot 	QNTPLPQO
Hpotage 	RJOPUPPP
Hpotato ,	NNQPTOPQ
Hpotato and	OKQPUQPP
Hpotato with	OVMPOPPP
Hpotpy 	UPPPOPMP
Hpotpy with	UOQPPKPP
Hpoured 	UOPPPLPP
Hpowder 	TTQPHQOO
Hprata 	TPQPKPPP
Hpre 	LPNPVPPP
Hprepared 	JOPOTUPP
Hprepped 	VJPPPPPP
Hpresident 	ONOPTPPP
Hpret 	NNNPWPPP
Hpretzel ,	NNKPYPPP
Hpretzel with	PUNPMPPP
Hpringle 	QOVPJPPP
Hprotein 	SMWPTMKO
Hprovolone 	OOXPIPSP
Hpudding 	XPMPNOOO
Hpuff 	PQTPINTP
Hpuffed 	PPKPUPPP
Hpulao 	OWPPKRMP
Hpumpkin and	PLPPTPPP
Hpupusa with	MUOPPPPP
Hpuree 	QVNPLMRP
Hpuri 	NWRPIOSO
Hput 	JRQOPQOS
Hput in	KORPPUPP
Hputtu 	PVPPJPPP
Hqingtuan 	POUPLNRP
Hqty 	JPPPPPVP
Hquaker 	PMNPUPPP
Hquartersugar 	OOWQIPQP
Hquesadilla ,	VPJPPPPP
Hquest 	OMOPVPPP
Hquinoa 	QQQPNNRP
Hr -	PPPPULOP
Hradish 	PPWPIPPP
Hraita 	STNPKTLP
Hramen 	MPVPKQQP
Hramen in	VNOPPNPP
Hramen with	QKSPQQPP
Hramyeon with	PTLPPQPP
Hraspberry 	PMLPWSNP
Hratatouille of	PPUPKPPP
Hravioli ,	OMVPOPPP
Hreading 	VNMPPOPP
Hready 	KONPZPPP
Hreally 	VOOPOPMP
Hred 	UKMPWPMP
Hreese 	MPOPYPKP
Hrefresher 	PPUPLPPP
Hregular with	PULPPPPP
Hrelished 	KOPPPWPP
Hrendang ,	PJVPOPPP
Hresist 	KPPPPVPP
Hrestaurant 	ONTPMPSP
Hrhubarb 	PWPPJPPP
Hrhubarb and	PIQPWPPP
Hrib 	PKQPUPPP
Hrib and	MPLPWPPP
Hrican 	OPPPQPPP
Hrice 	QVQPHMQQ
Hrice ,	QOQONPOS
Hrice , with	OIKP^PPP
Hrice and	OSRPMPPP
Hring 	OVSPHPQP
Hripe 	KTSPOPPP
Hrisotto 	WOPPJNQP
Hrisotto with	RKRPPQPP
Hristretto 	OPWPLPOP
Hrm 	UPPPPPKP
Hroasted 	NNKPZPOP
Hroasted ,	PMQPRPPP
Hroasted with	PVKPOPPP
Hrobinson 	PNNPTPPP
Hrojak with	PLTPPPPP
Hroll 	QPROJSQO
Hroll and	OUPPMOPP
Hroll with	ONVPNPPP
Hrolled in	MJ\\POPOP
Hrolled with	OKWPPPPP
Hrooibo 	PLPPUPPP
Hroot 	OKMPXPPP
Hrose 	PLKPYPPP
Hroti 	SUMPKRNP
Hroti with	ORNPQPPP
Hrotten 	WJOOPPPP
Hroughly 	LPPPSOSP
Hround 	JQUPQOPP
Hroyale ,	OOSPNPPP
Hrum and	PKMPXPPP
Hrutabaga 	RTOPKPPP
Hrxbar 	PLUPOPPP
Hryvita with	OWLPOPPP
Hs 	KVPPPPPP
Hsabzi 	ORRPKTKS
Hsaffron 	POLPUPPP
Hsagu 	UQOPNPMP
Hsalad 	VOSPJSNN
Hsalad (	PPRPNSMP
Hsalad ,	QPKOSSOO
Hsalad , madewith	NOIP[PPP
Hsalad , with	SOIPUPPP
Hsalad ;	PUMPOPPP
Hsalad and	PUOOLROO
Hsalad madewith	SOSPLPOP
Hsalad on	MPNPWOPP
Hsalad with	PG[PPOPP
Hsalami 	PVRPHPPP
Hsalmon 	PLPPTQNP
Hsalmon _	MMOPVPPP
Hsalmon with	PULPOPPP
Hsalt 	QKKP]OMP
Hsalted 	NMLPYPPP
Hsaltine 	QPOPNNTP
Hsalty 	NPPPVNOP
Hsambar 	PTNPNOQP
Hsamgyetang 	SOQPKPQP
Hsan 	MMMWRPPP
Hsandwich 	SSQPIPQO
Hsandwich ,	TMPPOQQO
Hsandwich , on	PPKPUPPP
Hsandwich madewith	QMUONPPP
Hsandwich on	MLUPUOPP
Hsandwich the	WPOPLOOP
Hsandwich with	NH\\PMROP
Hsandwiched with	PKVPPPPP
Hsardine ,	NPVPLPPP
Hsardine in	PPVPKPPP
Hsardine on	OLPPUPPP
Hsauce 	QQPOKRPR
Hsauce ,	PPKOWONQ
Hsauce _	KOOPWPPP
Hsauerkraut 	PQQPKPRP
Hsausage 	MPMPUQQP
Hsausage ,	LRSPMROP
Hsausage and	PKTPRPPP
Hsausage in	MOUOSNOO
Hsavoured 	NOPPPSPP
Hsay 	TMOPPNUM
Hsayur 	NMNPWPPP
Hscallion 	NOOPUPPP
Hscone 	RTOPLPPP
Hsea 	PLOPUPPP
Hseabass 	URLPLPPP
Hseafood 	MNMPXPPP
Hseasoning 	LRLPURNP
Hseat 	VOPPPMMP
Hseed of	LTPPPPPP
Hsent 	JWPPPPPP
Hserving of	J^NPNMPP
Hsesame 	PLIP\\POP
Hset 	NPZPKNOP
Hset with	PJXPOPPP
Hsev 	POUPLPPP
Hseveneleven 	RLOPVPNP
Hsh 	WPPPPKNP
Hshake 	ROXPHSLQ
Hshake with	OMTPOQPP
Hshandy ,	UPPPPMOP
Hshandy of	PPTPLPPP
Hshaobing with	PTNPNPPP
Hshaved 	POKPVPPP
Hshepherd 	POJPWPPP
Hshortcake 	SNPPNPQP
Hshot of	PMUPNPPP
Hshredded 	PMLPXPPP
Hshrimp 	PLNPVOQP
Hshrimp ,	QMTPMSMP
Hshrimp _	NNPPTPPP
Hshrimp and	QLTPSMPP
Hsiakap 	OPPPUONP
Hsicilian 	PMNPUPPP
Hside 	KPPPUQPP
Hside of	NZIPPPPP
Hsiggi 	ONMPWPPP
Hsilky 	MVPPNPPP
Hsimmered 	LSQPPPPP
Hsimmered in	ONTPPPPP
Hsince 	XNNOOOOO
Hsingle 	LMOPRPVP
Hsirloin 	PSSPLRMP
Hsixinch 	PMVPNPPP
Hsixinch with	PIWPPPPP
Hsize of	VPPPPKOP
Hsized 	KPPPPUQP
Hskin , with	PNNPTPPP
Hskinless 	PWPOKPPP
Hskinless ,	NQNPTPPP
Hskip the	NMNXOPPP
Hskipped the	VGNWPOPO
Hskyr 	TSPPJPPP
Hslice 	RQRPKORP
Hsliced 	OPLPVPOP
Hslider 	PPVPNONP
Hslider with	PLTPPPPP
Hslow 	POLPUPPP
Hslurped 	MPPPPSPP
Hsmall 	MMMORQST
Hsmall with	QVIPPPPP
Hsmoked 	PMNPUPPP
Hsmoky 	MVNPQPPP
Hsmooth 	LTPPPPPP
Hsmoothy 	WPRPFRPP
Hsmoothy , with	OPMPWOPP
Hsmoothy with	OIZPMQPP
Hsnack 	OUPPPLNS
Hsnacked on	IVNPPSOP
Hsnapper 	OWOPKPPP
Hsnapple 	PJOPVPPP
Hsoaked in	SJUPOPPP
Hsoba 	PQTPKNRP
Hsoba with	TLSPPNPP
Hsoft 	LRPPUNPP
Hsoju 	UPMPOPPP
Hsome 	CeLOOPPP
Hsoreen 	OOOPXPKP
Hsorry 	LPPPPNWP
Hsotteok 	SPPPMPPP
Hsoup 	XUQPBTON
Hsoup ,	SQNPNQQO
Hsoup ;	PUMPOPPP
Hsoup madewith	MMWPOPPP
Hsoup with	PLYPLQOP
Hsoup with the	MMWPPPPP
Hsour 	RMJOYQPP
Hsour with	PKVPPPPP
Hsourdough 	PSOPNOQP
Hsourdough with	OULPNQPP
Hsoy 	NKMP[ONQ
Hsoyjoy 	POTPMPPP
Hspaghetti 	SRQPKNQP
Hspice 	POMPWOOP
Hspiced 	PSMPPPPP
Hspicy 	SRKPQPPP
Hspilt 	YOPNPMMP
Hspinach and	RHSPTPPP
Hspring 	RMLPUPPP
Hspritzer of	POTPMPPP
Hsquash 	UQMPMRNP
Hsquash with	QWJPNPPP
Hsquid 	RTLPNPPP
Hssamjang 	PRPPNQOP
Hst 	WKNPSPMP
Hstale 	PPMPTPPP
Hstall 	TNRPNPMP
Hstarbuck 	ONMPRPTP
Hstart with	MPPPPSPP
Hsteamed 	QLOPTMSP
Hsteamed in	YOIPPPPP
Hstew with	RLWPLPPP
Hstick 	OSRPJQQP
Hstill 	WPMOPMPP
Hstirfry 	RMKPUQOP
Hstole 	GPPPPZPO
Hstore 	MKNPZPQP
Hstraw 	PPJPVPPP
Hstrawberry 	TMIPXPOO
Hstreet 	SPOPPPOP
Hstrip ,	PPKPUPPP
Hstroopwafel 	PVPPKPPP
Hstudded with	PLTPPPPP
Hstuffing ,	OSJPTPPP
Hstyle with	OTMPPPPP
Hsub 	SNQPLOTO
Hsub ,	MMSPRPRP
Hsubstitute ,	OOLPUPPP
Hsubway 	OPOPVOMP
Hsuch 	WPPPPIPP
Hsuey ,	LPPPTPPP
Hsugar 	NNPQUPOO
Hsugar ,	SPLPQPPP
Hsugar with	OULPPPPP
Hsugarfree (	NPLPXPPP
Hsugarfree with	PUKPOPPP
Hsultana 	PVNPLPPP
Hsunbite 	MTSPLPPP
Hsundae with	PKUPPPPP
Hsunny 	JTOPTPPP
Hsup with	PUKPPPPP
Hsuper 	RNKPXNNO
Hsurf and	MPPPTPPP
Hsushi 	QOIPZOOP
Hsushi ,	KPPPUPPP
Hsushi with	UMNPPPPP
Hsuya 	PUOPLPPP
Hsweet 	NNDPaOPP
Hsweet ,	ULPPPPPP
Hsweet and	NNIP]OPP
Hsweetened with	MMNPWQPP
Hswiss on	MNOPWOPP
Hsyrup 	PNTPKRQO
Ht 	QQPPULNP
Htabbouleh 	UQPPKPPP
Htable 	TOPPQLOP
Htaco 	KNSPQOUP
Htaco with	NNVPOPPP
Htahini 	PUPPLROP
Htahini ,	KPQPTPPP
Htaiyaki 	POVPKPPP
Htake 	OPPPUPLP
Htam 	TMVPIPPP
Htamago 	OPWPJPPP
Htart 	TPOPMPQP
Htart ,	TONPSNNP
Htartare 	OUPPLPPP
Htawa 	PLPPUPPP
Htea 	ULUOLOPO
Htea with	STOOMPOO
Hteddy 	PMRPLPTP
Hteishoku 	PLWPMPPP
Hteishoku with	PJVPPPPP
Htelur 	KQNPWQNP
Htempeh 	RTPPKPPP
Htemple 	PORPMNSP
Htender 	NTNPOOSP
Htexa 	OOLPVPPP
Hthai with	PMTPPPPP
Hthali 	QSOPMSNP
Hthali with	OHYPPPPP
Hthat 	LSUOQNOP
Hthem 	VMNPPOPP
Hthepla 	NVPPLPQP
Hthepla with	PTLPPPPP
Hthere 	VOPPPKPP
Hthick 	MOIP\\PPP
Hthigh 	SQRPMPMP
Hthin 	NSIOWPPO
Hthin with	PVJPPQPP
Hthose 	RPSPPNMP
Hthrough 	HORPPXNR
Htianbula 	WPNPKPPP
Htikka 	PLNPUOSP
Htill 	ZOPPPJMP
Hto 	XKLPOROP
Hto the	ZKMOOPPP
Htoast 	TZKPHPPO
Htoast ,	VOLPNPOR
Htoast and	RXNPIPPP
Htoast with	QYHPNQOP
Htoasted 	PNKPWPPP
Htoasted , with	OUMPOPPP
Htoasted with	PWJPPPPP
Htoasty 	QRSPKPPP
Htoday ,	SPOPOONR
Htofu 	RSPPLQOP
Htofu , madewith	OPKPVPPP
Htofu _	MJOPYPPP
Htogether 	JPPPPUNR
Htokyo 	PMNPVPPP
Htomato 	NPNPSOSO
Htomato _	OJOPXPPP
Htomato and	QLRPRQPP
Htomato in	RPTPLPOP
Htomato in the	WOKPOPPP
Htomato on	OLRPRQPP
Htoo 	ZNJPOPPP
Htook 	LLPPPQXP
Htopped with	MUKOSRPP
Htorn 	KPTPRPPP
Htortelloni with	PTLPPPPP
Htortilla ,	LOWPOPPP
Htotal 	TMNPRPMS
Htouch the	VKNSOPPP
Htraybake of	POUPLPPP
Htrimmed and	MOVPNPPP
Htriple 	NOLPWPPP
Htsukemen 	OPOPMPUP
Htteokbokki with	TJTPOPPP
Htteokguk with	PJVPPPPP
Htuna 	NOPPUOPP
Hturkey 	ONOOSSOP
Hturkey and	PKPPUPPP
Hturkey on	UOSPMMPP
Hturnover or	MMOPVPPP
Htzatziki 	PUPPLPPP
Hudon 	URSPIOMP
Hufit 	OPPPUPMP
Huh 	GQPPPZPP
Hultra 	MQLPVPPP
Hum 	JRQPPTPP
Humaibo 	PMXPKPPP
Hunadon 	QPSPMPPP
Huncrustable 	OOXPJPPP
Hunder 	MOWPORNN
Hunwrapped 	LPPPPTPP
Hupma with	PMSPPPPP
Hupon 	LPPPPVNP
Huppittu 	PTOPLPPP
Hus 	KTPPPTMO
Husual 	JTTPPPPP
Huttapam 	PTOPMQOP
Hvada 	OVNPLNSP
Hvada with	OULPPPPP
Hvalley 	OONPTNQP
Hvanilla 	POJPXOQP
Hvanilla with	OVJPQPPP
Hvegetable 	QLQPUOLR
Hvegetable (	PPLPUPPP
Hvegetable ,	OKMP[OMR
Hvegetable with	PXIPPPPP
Hvegetarian , with	PNMPUPPP
Hvermicelli 	PJNPYOQP
Hvery 	UOMPQOPP
Hvicky 	OLOPVPPP
Hvide 	PPLPTPPP
Hvieja 	PULPOPPP
Hvinegar 	MMQPTPRP
Hvodka with	PLTPPPPP
Hwafer 	SMUPLOPP
Hwaffle 	XQPPIONP
Hwaffle with	OTMPORPP
Hwagamama 	PNPPSPPP
Hwalker 	PNWPKPPP
Hwant 	YONORHPP
Hwanted 	YIPPPNPP
Hwarm 	OTMPQPPP
Hwas 	JSTNNTPN
Hwasabi 	PIPPWPPP
Hwatched 	VNOPPMPP
Hwatching 	WOLPPMPP
Hwedge 	SUNPIPQP
Hwedge of	ULPPPPPP
Hweek 	WPPPPKPP
Hweighed 	LNXPPOPO
Hwell 	JPRPSPSO
Hwendy 	MOOPUQNP
Hwensleydale and	PMPPSPPP
Hwent 	ZLOOPLPP
Hwere 	JVROPQON
Hwheat 	OUNPMMSP
Hwhey 	MOUPMOSP
Hwhile 	WOLOOPPP
Hwhile the	UOMPOPPP
Hwhipped 	ONLPXPPP
Hwhiskey 	OOQPQPPP
Hwhite 	PNIO[PPO
Hwhite ,	RQRPJSNP
Hwhite with	TPMPQNPP
Hwhole 	TMLOXPON
Hwholemeal 	PQLPTPPP
Hwholemeal ,	OPOPVNOP
Hwhopper 	OOOPTPPP
Hwine 	QPMPSMQO
Hwing with	LUMPSPPP
Hwingstop 	NNQPOOTP
Hwithout 	DNJgOOPP
Hwithout the	KNK]OPPP
Hwonton in	MNUPPPPP
Hworth of	MUOPPPPP
Hwrap 	XRPPGQPN
Hwrap ,	TSNPONOP
Hwrap with	SJWPMQOP
Hwrapped in	KLZPOPPP
Hxian 	SROSJPPP
Hy 	LOWOOPPP
Hyakitori 	PPUPJPPP
Hyakult 	MQPPVRLP
Hyellow 	PNMPWPPP
Hyen 	VPOPNPMP
Hyochi with	PVKPOPPP
Hyogurt 	OURPLOPO
Hyogurt and	MUPPMQOP
Hyogurt with	QZFPOQPP
Hyolk 	QPSPLPPP
Hyorkshire 	LPOPUPPP
Hyoufoodz 	MNNPWPPP
Hyour 	UMMPRPNP
Hytf 	PPUPKPPP
Hyupdduk 	PPTPKORP
Hzhajiangmian with	PLTPPPPP
Hzi ,	PMSPOPPP
Hzongzi 	ONUPNPPP
Hzosui with	PLUPPPPP
H\u4e24\u9938\u996d 	PMXPKPPP
H\u4e4c\u9f99\u5976\u8336 	PPTPONPP
H\u5192\u83dc 	PMUPNPPP
H\u5269 the	UPPPPPLO
H\u5364\u8089\u996d 	RRNPNORP
H\u53c9\u70e7\u996d 	PPUPPLOP
H\u5510\u626c\u3052\u5b9a\u98df 	OPUPPMPP
H\u5c0f\u7c73\u7ca5 _	PTPPLPPP
H\u5c0f\u9f99\u867e 	LUOPPPPP
H\u6392\u9aa8\u4fbf\u5f53 	RLWPMNPP
H\u6cb9\u6761 _	PPUPKPPP
H\u6d77\u5357\u9e21\u996d 	SMOSMPPP
H\u70b9 	WOOOPPLP
H\u70e7\u8089 _	PMOPUPPP
H\u756a\u8304\u7092\u86cb 	RTOPLQOP
H\u7c73\u7c89\u6c64 	PVNPMPPP
H\u82b1\u751f\u539a\u7247 	PVPPJPPP
H\u841d\u535c\u7cd5\u52a0\u86cb 	PPPPPVKP
H\u86cb\u997c with	PVKPPPPP
H\u8981 	NMPUPPPP
H\u8c2d\u4ed4\u7c73\u7ebf 	MOWPLPPP
H\u8d70 	JOPWPPPP
H\u9178\u5976\u7897 	POUPLPPP
H\u91cc 	XOKOPPPP
H\u98df\u5497 	KPPPPRSP
H\u9c7c\u9999\u8089\u4e1d 	TPLPPPPP
H\u9ec4\u7116\u9e21\u7c73\u996d 	QMVPLPPP
I #0.003	PLOPRPTP
I #0.03	VJPPPPPP
I #01	PULOQKUO
I #02	UQOOOJTO
I #03	ZRNOOIPP
I #04	ZPMOOKOQ
I #05	VMMOPQPO
I #exactg	I^ONPMOO
I #exactkg	XKPPNPPP
I #exactml	GVSOOQPP
I #exactoz	RJQPTPPP
I #unitbag	PNQPQPPP
I #unitblock	MOUPNPPP
I #unitbottle	MKNPZPPP
I #unitbowl	KUOPPROP
I #unitcan	OQSPMPPP
I #unitglass	MYNPLPPP
I #unititem	LWMPOPQP
I #unitpack	OPJPXPPP
I #unitpiece	ULKPUOQP
I #unitplate	KOVPPPPP
I #unitportion	PUOPMPPP
I #unitslice	LXPPONQP
I #unittablespoon	OXNPLPPP
I #unitteaspoon	O]LPKOPP
I #w0half	OVPOLMSO
I #w0shared	KRNPUOQP
I #w1	XLVOKHUO
I #w2	ROOPOSOP
I #w2a	ULPPOPPP
I #w3	YMNPPNNP
I #w4	\\OPPNIOP
I #w5	YPPPPKNP
I #x2	IUHPZPPP
I a	]QLOLMOO
I about	SPMOOPQP
I abv	VPLPOPPP
I added	JQLRYOOO
I after	JYKOQPSO
I again	VONPNPPP
I ah	JVPPPPPP
I aioli	PXKPMPPP
I aka	LLOPZPPP
I alien	KPPPUPPP
I all	QPMPSNMT
I almond	HQPOPYNO
I also	KUPPOPPP
I altogether	MPPPPNOX
I am	XLOPOPPP
I americano	PRLPOOTP
I apple	LSROLUNO
I are	ZJOPNPPP
I as	XOOPLOPP
I asleep	WNOPOMPP
I at	NWPNRJSO
I aunitcup	VOOPMPPP
I aunitpiece	ULPPPPPP
I aunitslice	VOOPMPPP
I avocado	QLLOLaLO
I away	TMPPPPPP
I ayam	NTNPPPPP
I b	VNPPPPLP
I baby	ROOOMTPO
I babybel	HSMPOYOP
I back	TMOPQPPP
I bacon	VNOOOSLP
I bad	YPPPPINP
I badam	ONOPSSNP
I bag	TKNPOSSN
I bagel	IJRPYUNO
I baguette	QHMP[RNP
I bake	ITOPTOPP
I baked	NLSPQXKP
I banana	MJROM]NO
I banquet	UKPPPPPP
I bar	OZIOSNOP
I bara	NPOPPWLP
I barley	LOUPPOQP
I base	LOXPNPPP
I basil	NMRPSPPP
I basmati	MSQPPQOP
I batata	PSOPMROP
I bath	UMPPNPPP
I batter	OLZPLPPP
I battered	ONTPOPPP
I battery	UKPPPPPP
I bc	KTPQOPRP
I bean	RQTOMNPO
I beansprout	RPMPQPPP
I beautifully	UPMPPNPP
I because	KPPTQPPP
I beef	MIWOTPPO
I been	IVRPPPPP
I before	OVOOQOMP
I belly	RJXPLPPP
I bento	QKNPUNPS
I between	MLYPOPPP
I bhindi	SKPPSPPP
I bibim	LPTPPPPP
I bing	NRVPKPPP
I birthday	RNOPQPPP
I biscuit	NQKPWKTP
I bit	VITPNPPP
I bite	KSNPSPQP
I bitter	PMVPNPPP
I black	K\\PPIPPP
I blackberry	PTNPMROP
I blonde	RMOPQUMP
I boat	MNVPPPPP
I boiled	QNPPJTRP
I bok	PUPPMMQP
I bolognese	NMOPUPPP
I bone	LNOPSUPP
I bottle	NMTPLQTP
I bowl	NJLOWOTR
I box	XHMPSQOP
I boy	TKPPRPPP
I brain	WIPPPPPP
I break	TKPPSPOP
I breakfast	UKOPRPMR
I breezer	NPPPPVLP
I brioch	NIRPTTPP
I brisket	MQLPVPPP
I britannia	LOPPPVPP
I broth	MN_PIOPO
I brought	ZGPPOPPP
I brown	LTOPQULP
I browny	UMNPTOMO
I buck	WOOPONNP
I buckwheat	WPNPNNPP
I buffalo	SPMPPSMP
I bulked	LTPPPPPP
I bun	MMSOTPOP
I burger	HOPOZQOP
I burned	ZNPPPLPL
I burrito	OQQPTMOP
I burst	TPPPPLPP
I butter	MYPNONNO
I buttermilk	NQOPNUNP
I by	ZNLPMQMQ
I cabbage	OXKPPMRP
I cajun	PPTPLQPP
I cake	QNROULOO
I came	RPOOPOPP
I camembert	TKQPOPPP
I candle	ULPPPPPP
I candy	YJOPRMPP
I cappuccino	SLOPQROP
I caramel	KPNPWNRP
I carrot	PPVOKQOP
I cart	YKOPNPPP
I cashew	MNSPQTNP
I casserole	PKPPVPPP
I cereal	PRLPUOOO
I chaan	VPMPMPPP
I chai	QVJPOPQP
I chance	UNPPPMPP
I chapati	WHPPOXKP
I char	WKOPOPPP
I chart	TLPPPPPP
I cheddar	LQSPPRNP
I cheese	LUTOSKNO
I cheeseburger	LVPPRNOP
I cheesecake	QLOPSPPP
I cheong	LMWPPPPP
I cherry	NSQOMTMO
I chewed	SMPPPPPP
I chicken	MNTNWRKN
I chickpea	PLVPNPPP
I chinese	TSNPKPPP
I chip	MOPQRTNO
I chocolate	LOUPSQMP
I chopped	NPSPPQNP
I chowder	NVKPQPPP
I chunk	NQQPSPNO
I chutney	NZLPLMSP
I cig	JVPPPPPP
I cilantro	TNPPNPPP
I class	XLNPOPPP
I clementine	KOPPPXPP
I client	SPPPPNPP
I coated	NLWPROOP
I coating	PNMPUPPP
I cob	PQNPPJWP
I cocktail	PQUPJPPP
I cocoa	NOXPNOOP
I coconut	KUSPQMOP
I coffee	OZPOLMOO
I cola	PTSPMMPP
I cold	YKQOQKQO
I coleslaw	SKRPPQOP
I colour	QUPPPJPP
I combo	HWPPSPNP
I con	NYPPIPPP
I concentrate	KPUPQPPP
I cone	NTNPOQQP
I congee	JTNPUPPP
I cooky	HUQPQOQP
I corn	JTRQOVLP
I cortado	NPOPPSOP
I counter	WJPPPOPP
I course	VPPPPKOP
I couscous	KWNPPPPP
I covered	OJXPOPPP
I crab	MMVPPULP
I cracker	I[LOPROP
I cranberry	PMVPNPPP
I crayfish	JOPPQVPP
I creamy	NUMPTNOP
I creme	HPPQUQQP
I crepe	SNNPTNPP
I crisp	KPNOUVNO
I crispy	SOUPMMPP
I croissant	JONPVTOP
I crumbed	ONVPMPPP
I crunch	QNLPUPOP
I crushed	PRSPLQOP
I crust	GTUOYLMO
I cucumber	NTNPMQQP
I cumberland	MPPPPVNP
I cup	ROKPPRSP
I cure	TPPPLPPP
I cured	POUPMPPP
I curry	LVMPRRNP
I cut	OTPPQMPP
I cutlet	OOYPIPPP
I dahi	QSMPRKSP
I daikon	MVSPJPPP
I dal	PRUPKNQP
I dan	MVOPOPPP
I day	VONPQMOP
I de	OOTOOPPP
I deal	TQOPONOP
I decadent	JPPPPVPP
I deep	MPPPPTPP
I degree	OTTONNNO
I delicacy	PSPPPNPP
I diet	PPPPPOQP
I different	UPPPPKPP
I dinner	_IOPMOON
I dip	TUHPRNPP
I dipped	IPWPSONP
I dipping	NWKPPPPP
I dirty	JUPPPQPP
I donne	LPPPPLXP
I double	JPKRVROR
I dough	QLRPPQPP
I down	YOPPPKMP
I dpo	VPPPOMNP
I dress	TLPPPPPP
I dressed	UJSPNPPP
I dressing	LKQQWQPP
I dried	MNOPSVNP
I drink	OLOPXOOO
I drive	VLOPPPPP
I drumstick	OMNPTRPP
I dry	JOPPUMVO
I duck	MLUPPRPP
I dulce	JVPPPPPP
I durian	IVPPQPPP
I dusted	VJPPPPPP
I ea	PPPPPKVP
I each	OPOPOJZO
I easy	MSVPJQPP
I eaten	MOMPWPPP
I edamame	NSQPKQRP
I egg	JVTNNULN
I eggplant	NKYPMQPP
I energy	ZOKPPJQR
I episode	ZPPPOGPP
I euro	WPPPPKNP
I everything	KNPPUROP
I f	XOPPPJOP
I fashioned	SMPPROPP
I fastfood	ULPPPOPP
I fat	KPPSTKRP
I fear	LPPPTPPP
I fever	VPOPPLPP
I fibre	TPPPPRKP
I fig	QVOPLONP
I figure	YKMOQLSP
I filled	FUSOULRO
I filling	LKWPRPPP
I finish	SPPPMPPP
I fish	RSMPPOPO
I fishcake	UKQPOPPP
I flatbread	OKPPVPPP
I flatmate	VJPPPPPP
I flavored	NKYPOOPP
I flecked	SMPPPPPP
I flight	UMPPPNPP
I floor	VOOPPNOO
I floss	OUIPSPPP
I flour	INTOVSNO
I fluffy	JPPPPVPP
I focaccia	LSPPRPPP
I folded	LTPPPPPP
I for	TQMNVLOO
I fork	WPPPPKPP
I free	OTOPMQPP
I freekeh	TPNPNPPP
I freezing	TLPPPPPP
I fried	SOMONXMO
I friend	WOOPNKNS
I frijole	VPNPLPPP
I fritter	KQNPUQPP
I from	SQQOONPO
I frosty	NVNPOOOP
I frozen	LOOPUXLN
I fruit	NRPPULOP
I fry	SVNPNPNO
I fryer	MTPPOPPP
I full	LWRPOKRP
I garden	RKMPTTNP
I garlic	QTMPOSMP
I gave	UNRPMNPP
I gazpacho	ULPPPPPP
I gin	JROPTROP
I glace	PKUPPPPP
I glazed	ONOPSRPP
I go	IOPPWTLP
I goat	OSNPNTOP
I god	MVPPPMPP
I gold	RMMPUPPP
I gomen	PVRPHPPP
I goreng	NZMPLPPP
I got	ZIOPOPPP
I gouda	LUPPOOQP
I grain	NVOPUIOP
I grape	QNOPLUPP
I grapefruit	KSSPNROP
I gravy	NVUPKNOP
I greek	VLPPQOOP
I green	MWNPQOOP
I grilled	RKOPRPSP
I ground	HXRPPOPP
I gruyere	PMTPOQOP
I gs	LOPPNWPP
I guacamole	UNPPMQOP
I gum	KZPPPKPP
I gyoza	KSMPPXNP
I h	\\NPPOIOP
I had	bKMOKNOO
I halloumi	LSQPNQPP
I hand	QSPPSKNP
I happy	SPPPPMPP
I har	OOPPOUOP
I harvest	LTPPPPPP
I hashbrown	LROPOXNP
I haul	UKPPPPPP
I have	SMSPOPPP
I hazelnut	NROPTLPP
I head	KSUPNPPP
I hearty	NPPPPRPP
I her	OPPPPVNN
I herb	PPVPJPPP
I herbal	POOPRPPP
I herring	UMNPPPPP
I hill	ZOJPNOPP
I home	WROPNKOP
I honey	QSQPKQPP
I hoop	OUMPOPPP
I hotdog	SPOPPNPP
I hour	MVPPOOPP
I hrs	^OPPPJJP
I hummus	SRNPMTMP
I i	YNPOMNOP
I ice	JMYPPROP
I iced	IUPPSTKO
I icing	MJRPWPPP
I ikan	OUMPOPPP
I im	RSOPMPPP
I impit	PMSPOPPP
I included	PPTPNPPP
I indian	NVNPNORP
I infused	LTPPPPPP
I ingredient	PZPPPFPP
I inside	MIWQSPPP
I instant	QMMPTSOP
I into	QPXOIPOO
I ipa	MPMPUQPP
I is	\\KLOPNOO
I ish	ONPPNNSU
I island	JVPPPPPP
I it	QQNROOOQ
I italian	IRRPSROP
I jam	URPPNKPP
I jambalaya	UIOPRPPP
I jan	UMNPPPPP
I jerky	PVNPMPPP
I ji	LWNPPPPP
I juice	LUNOTPOO
I juicy	LPPPPUPP
I ka	SSNPMPPP
I kacang	PSSPJPPP
I kaiser	NOPPNUPP
I kaki	ONRPNTOP
I kale	PUMPOQPP
I kcl	IPPPPPST
I khichdi	MWOPNOPP
I kia	PJWPOPPP
I kinako	PTNPNPPP
I kind	QMSPMOSP
I king	QRKPRROP
I kiss	UPNPNPPP
I kombucha	MOOPSRPP
I kong	LTPPPQPP
I kopitiam	NPMPUPPP
I kuai	ZPPPNMKP
I kueh	OOPPPWKP
I la	UKPPRNPP
I lane	_OJPJPPP
I large	LPRTMOQP
I lassi	PYKPMPPP
I latte	MPQOXNNO
I layer	IVPPRPPP
I layered	KTOPQPPP
I lazy	SPPPOOPP
I leaf	JSTPPPPP
I lean	LPPPTPPP
I leek	MQUPMPPP
I left	SQPOPMRN
I leftover	YJOPNPPP
I leg	PMRPOMUP
I leicester	OMUPOPPP
I lemon	OWPOPKPP
I lemonade	RSNPMROP
I lentil	MTRPPOOP
I lettuce	QSUPHNQP
I level	VLPPMPQP
I light	QQOPSMPP
I like	UOMQOOPP
I lime	MORPQRPP
I lindor	KPPPPVOP
I line	TOMPPPPP
I loaded	KROPRRPP
I loofah	POLPUPPP
I lot	SPPPPJSP
I lowsugar	MTOPONSP
I lua	OVNPOPPP
I lunch	\\JMPNMQQ
I machine	SLOPRPPP
I made	NMNPWPPP
I makeup	TLPPPPPP
I mandarin	LPPPOZKP
I mango	LTSOMRNO
I mantou	OQNPPUMP
I maple	NVNPQMQP
I margarita	QMPPOTPP
I margherita	IRPPUQPP
I martini	MUPPPNPP
I masala	LRUPMPPP
I mash	MTOPONTP
I mashed	SLRPOPPP
I mask	VMNPPPPP
I matcha	RLNPQRQP
I mate	HWPPPRPP
I maybe	QMPPPNUP
I mayonnaise	POYOKOPO
I me	ZOOPIPPP
I meal	SOOPUMNP
I meat	KPUORNPO
I meatball	MMQPTSNP
I medium	XDQRQPPP
I medjool	JPPPPWPP
I mee	OSRPMPPP
I meeting	VPPPPJPP
I mein	SLNPRPPP
I melaka	PLUPPPPP
I melissa	LPPPTPPP
I melt	JNUPTPPP
I meringue	KPVPPPPP
I mexican	RMLPUPPP
I microwave	LSPPPTNP
I milanesa	VPPPJPPP
I milk	MRVOQNOO
I mill	OPMPUPPP
I mince	ONVPNPPP
I mini	JPNPUUNP
I mint	JQVPORPP
I minute	KSPPTPPP
I miso	NYPPHSOP
I mix	JTLPWPPP
I mocha	KMTPOVOP
I mode	VLNPPPPP
I mom	LPSPPPPP
I momo	KSOPQRPP
I moon	LVPPSMOO
I moong	QQNPPVKP
I more	PONOPKYO
I muesli	LXOPNPPP
I muffin	KSOPTQOO
I mukbang	TPPPPLPP
I multigrain	NNPPRUNP
I mushroom	LQWPMPPP
I mussel	MPVPKQPP
I mustard	QWLPOMPP
I my	ZONPINRP
I naan	PXHOMXLO
I nasi	VHMPURPP
I nature	KPPPPUPP
I nd	]NPPPGOP
I needed	WJSPMPPP
I new	PVNPLSNP
I next	UOMPPPPP
I nibble	SMPPPMPS
I night	XIOPQOPP
I nigiri	MPMPRWLP
I no	PQOTNLRP
I nonfat	JRSPPSNP
I noodle	NN\\PNMOO
I nori	OOUPMNRP
I normal	LPPPPPTP
I nos	PPPPPMTP
I not	TPQRLPOP
I nothing	MNUPORPO
I nt	VOLPROOP
I nugget	MULPRULP
I nut	NSSQRLNP
I o	SUKPMPPP
I oat	IUROUPMO
I oatcake	MPPPPSOP
I oatmeal	OJRPXNPP
I oil	NTSRKOPO
I oj	NVNPNRNP
I old	KOVPPPPP
I olive	PSOPJTRP
I onigiri	NSNPOSPP
I onion	NNXRKPPP
I only	LNYPMNSP
I open	SPOPOLPS
I orange	MSRPMQQP
I order	YGPPOPNR
I ordered	UKPPPPPP
I origin	ITPPSPPP
I original	JVPPPOQP
I orzo	OTLPTMPP
I other	JOOPYPPP
I out	^KMPMONP
I overnight	VMPPPMPP
I p	ZPOPNJMR
I pack	QOMPTULN
I packet	HPQRQSPP
I pad	KVPPPQOP
I palm	JQPPOUQP
I palya	PULPOPPP
I pan	KWNPSNPP
I pancake	QOUPMQMP
I panini	TINPZLPP
I papaya	MPUPMPQP
I paracetamol	VPPPPJPP
I parking	TPPPPLPP
I parmesan	OVOPLPPP
I party	UMOPRRLP
I passionfruit	JRRPNSPP
I past	[MPPOIOP
I pasta	QMMPWOOP
I paste	NQXPJPPP
I pastry	KNVPSNPP
I pattice	MPPPPUNP
I patty	ONVPMNRP
I pav	OMOPRYKP
I pea	TTPOPIPO
I pear	NSJPTSPP
I pearl	RQLPQPPP
I pecan	PNSPLWLP
I peda	LPTPPQPP
I pepper	OL\\OMNPP
I percik	PVMPMPPP
I persimmon	KPPPOVPP
I pi	TLPPPPPP
I pickle	PULPNQPP
I piece	TKRPPOPP
I pillowy	LMPPPXPP
I pine	PUPPPLPP
I pineapple	SLTPNPOP
I piped	KUPPPPPP
I pistachio	MNQPPTQP
I pita	LOSPNWMP
I pithla	PPPPPLTP
I pizza	UJNPTPOP
I place	VONPPNPP
I plan	VKPPPPPP
I plantain	OMUPQOPP
I plate	KSOPPNPV
I platter	KQOPSQPR
I plum	MWPPKQPP
I plump	JOPPPXOP
I pm	UKPPQOPP
I pocket	MIOP[PPP
I podcast	UPPPPLPP
I poh	PPTPLPPP
I point	YLOPNNOP
I pok	PPUPKPPP
I poke	SMOPTMPP
I pomegranate	PQRPLLTP
I pop	PSSPKPPP
I popcorn	OLSPTTNN
I pork	JNVORSOO
I posture	UKPPPPPP
I potage	POTPMPPP
I potato	QPTOQMNO
I pox	UKPPPPPP
I prep	YLPPKPPP
I president	HXPPPPPP
I pretzel	JOOPRXNP
I price	ZLOPPPLP
I prosecco	LNPPPWPP
I protein	SOPPYNHO
I provolone	LQXPKOPP
I pudding	LSNQSQOP
I puri	OQPPPTMP
I purple	RKTPOPPP
I purse	NNUPOPPP
I quartersugar	OORPNPSP
I quich	QSNPQNPP
I quinoa	VNNPOPOP
I raisin	LQRPORPP
I raita	OYKPNOQP
I ramen	SQOPRLPP
I ranch	MWOPMPPP
I range	LTPPPPPP
I rasher	PPPPPMUP
I rassa	OPPPUONP
I rather	JQSPOTPP
I rava	LTPPPPPP
I raw	OPMPMQWO
I rd	XONPPKPP
I ready	PNOPPWNM
I real	UPPPOLPP
I really	WNPPNNNP
I recipe	WONPNPOP
I regret	VPOPKPPP
I regular	PNMPUPPP
I removed	KPWPNPPP
I rib	NPOPTPPP
I rican	NPNPUPPP
I rice	OURNMWJN
I rich	MOOPSRPP
I ricotta	LQTPQOOP
I ride	MPPPTPPP
I rigatoni	PMOPTPPP
I ring	MZJPPPPP
I ristretto	OPTPMPPP
I road	TORPKPPP
I roasted	KTROPULO
I roll	JMPO\\KTP
I romaine	NNTPMMUP
I romcom	WKPPPNPP
I room	MPUPOPPP
I root	NJSPUQPP
I rose	LQSPNRPP
I roti	OSLPK\\LP
I rotli	PPPPOULP
I round	SONPTNPP
I rum	RNTPLQPP
I run	YJPPNPOP
I rutabaga	OVOPLPPP
I sabzi	NVPPKPPP
I sagu	MVMPPPPP
I said	WMPPMPPP
I salad	LUNOVMOP
I salsa	MTRPMLTP
I salt	ONPPSPPP
I salted	GSTPUQMP
I saltine	MOOPPWNP
I sambar	QTNPNNRP
I samosa	LROPPXLP
I sandwich	IKMOaQOO
I sashimi	OUKPPQPP
I satay	LUPPOPPP
I satsuma	KSOPNVPP
I sauce	LRQQVNNO
I sausage	RKSOSRMO
I say	YJOPOPOP
I scallop	LTQPOPPP
I scented	WIPPPPPP
I scone	MSNPPSOP
I scoop	OSOPLTOO
I scrambled	ULRPPNQP
I scratching	PULPOPPP
I sea	OWQPPIPP
I seasoning	KRSPQPPP
I sec	TMTPOONP
I second	IPPPQRTP
I seed	KPUPRNQP
I seltzer	NNOPVPPP
I serving	MNPPPUPP
I sesame	KPUPNSPP
I set	VKOPQMQQ
I shake	LTPPQRON
I shaped	VNLPPPPP
I shell	IPZPNPPP
I shiraz	OQPPRQMP
I shiso	PNVPMPPP
I shop	ZNLPMOPP
I shot	GUTPPPPP
I shredded	OSSPKNRP
I shrimp	JPWOOROO
I side	MYKPNQNR
I simmered	SLNPRPPP
I single	FOTPQXPP
I sitting	VPPPPOMP
I size	POMPITWO
I sized	TIPPPTPP
I sizzling	KPPPPUPP
I skillet	MPPPPSPP
I skinless	LLPPXPPP
I sliced	MNWPMSPP
I slider	LPPPPQSP
I small	OSOQPNQP
I smallish	KPPPPNWP
I smoked	OUNPPNPP
I smoothy	MMPOYOOO
I snack	UQPPNJPS
I snapple	OUOPMPPP
I soaked	PMOPQUOP
I soda	NQSPPPPP
I soft	TOPPOOPP
I some	YNKOPPPP
I sorry	VPPPMPMP
I soup	LXOOROOO
I sourdough	OOQPQSNP
I southern	PNPPPSOP
I soy	KYOOOQOO
I spaghetti	PRLPTPOP
I spelt	KRSPPPPP
I spice	TOPPPMPP
I spicy	OROPSPMP
I splash	LVPPNPPP
I spray	IQMPVQRP
I spread	OXKPOPPP
I sprout	PWMPLSMP
I squash	MRTPNPPP
I st	aLNPOHNP
I stand	JVPPPPPP
I star	]LOPNMMP
I steak	OMUPPPPP
I steamed	OIQPTWNP
I steaming	NPOPOTPP
I step	VKPPOPPP
I stew	OVKPSNPP
I stick	LXNPOPPP
I still	XKNPOPPP
I stirfry	MLMPWUNP
I stirred	JRTPQPPP
I stone	\\NNPMMMP
I stop	VPPPPNLP
I straight	JTRPPPPP
I strawberry	LSMPSQQP
I street	WRKPMPPP
I strength	OVRPQKNP
I string	MPPPQWLP
I strong	WPNPMOPP
I stroopwafel	HPPPPWPP
I stuffing	OPMPTPPP
I style	VNPPMPPP
I sua	PROPOPPP
I suam	LTPPOPPP
I sub	PINPYPPP
I succulent	LPPPPTPP
I sugar	UMSPQNLO
I sugarcane	MSPPPJVP
I sulfate	OOMPUPPP
I sunny	KPPPPVPP
I swedish	MPPPPSPP
I sweet	LPROOVOO
I sweetener	ONNPUPPP
I syrup	MYQOLPOO
I taco	GSNPVQPP
I tagliatelle	PKPPVPPP
I tahini	STJPNPPP
I tandoori	QNPPPUKP
I tang	OSSPKPPP
I taro	MRPPRQPP
I tart	MPVPMPPP
I tataki	OULPPPPP
I tea	KWNOSOPO
I team	UMQPOOOP
I teh	QLRPSLRP
I th	YOPPPIOP
I thecha	OWOPKPPP
I thi	QVPONMPP
I thing	KOQPOPWP
I thoran	PSKPRPPP
I through	RRMPPPPP
I tiffin	OVPPOMPP
I time	[MNPPLOP
I ting	LPPPPUPP
I tip	VKOPOQPP
I to	[TMOLNNO
I toast	NWNOQRMO
I toasty	LNNPUSPP
I today	[KOROLNP
I toffee	PNVPLPPP
I tofu	NOSOQPPO
I together	SNQPNPLU
I tomato	LSVOOMPO
I tomorrow	TOOPOPPP
I too	RVKPOMQP
I top	PLTPRNPP
I topping	JQSPSPPP
I tortellini	MPPPSPPP
I tortilla	MKSOQYLO
I total	QOQPOKQT
I tough	WPPPOKPP
I towering	JPPPPWPP
I town	LWNPPPPP
I traffic	RPPPPNPP
I train	[JOPOMOP
I treat	UNNPSMOP
I trifle	YSOPOFPP
I trip	UONPNPPP
I truth	NWPPPKPP
I tuna	MPUPSMPO
I type	IQNPYPQO
I ula	JPPPORUP
I under	QORPRNOP
I until	UPLPOPPP
I up	[KOPLPPP
I vada	NLWPMTNP
I valley	FYPPQPPP
I vanilla	HUNPVRMP
I vegan	MSMPTPPP
I vera	PTLPPPPP
I very	QPPPOQPP
I vibe	RJWPMPPP
I vitamin	NNOPVOOP
I vodka	NNOPTROP
I wafer	JQUPNSPP
I walk	UMOPRNPP
I walnut	OOOPOWMP
I warm	NPMPOVPP
I was	[RKOMMOO
I water	LSWPMNPP
I watermelon	UJRPNRPP
I way	TMVPKOPP
I week	XJPNRPPP
I weetabix	LNPPPXOP
I weight	POWPMNPP
I went	XIPPOPPP
I were	[NPPLNNP
I wheat	JVSOOPOP
I which	HXPPPPPP
I while	KUOPSOPP
I white	JRUORRMO
I whole	MPMPWRNP
I wholemeal	QNNPSSNP
I wine	RMTOPNPP
I won	[NMONOOO
I wonton	NYQPOLNP
I word	TNPPPOPP
I worth	POPPOXPJ
I wrap	LKNO\\PQP
I wrapped	MNXPOPPP
I y	LPVPNPPP
I yogurt	NROOSRON
I yolk	ONVPOPPP
I youtiao	LOTPLVOP
I yuan	WMPPPOMP
I yum	NQOPQSOP
I zucchini	NULPNTOP
I \u7d2b\u7c73\u996d	POTPMPPP
I \u8150\u76ae	MPVPMPPP
I \u867e\u6ed1	PPUPKPPP
I \ube7c\uace0	KOOWPPPP
I! #02	VLPPOPPP
I( #exactg	L\\IOPPPP
I( 1%	OOJPXPPP
I( energy	OTNPOPPP
I( my	XHPPPPPP
I) , #exactg	MOPPTMUP
I) , which	OPNPUPOP
I) at	RPUPIPPP
I) for	OPLPVPPP
I+ #02	QMPPTOPP
I+ #exactg	OSNOQPPP
I+ pickle	PPTPLPPP
I, #01	QQOOOMUO
I, #01size	PPPPPPTL
I, #02	PUNOOMRO
I, #exactg	JMLO\\LVO
I, #w0half	WOROMNNP
I, a	ZLPOOLPO
I, after	QNUPLPPP
I, and a	SRNPOMSO
I, and i	OWNPMPPP
I, and vegetable	PIIP^PPP
I, asked	PSSPJPPP
I, at	OPVPNPNP
I, ate	WPPONOMP
I, aunitglass	TPMPOPPP
I, aunitscoop	MVPPPMPP
I, bacon	KNXPNPPP
I, banana	RMPPPPPP
I, before	NPVPLPPP
I, came	TONOQPPP
I, carrot	POUPLOQP
I, cheese	PNHP\\PPP
I, chicken	RORPPLRP
I, chip	UNQPPPMP
I, chorizo	MPTPOPPP
I, cucumber	PNTPOPQP
I, diet	OQJPWPPP
I, drained	OOVPMPPP
I, egg	QKQOSOQP
I, energy	QULPQOPP
I, fat	NOKPZPPP
I, for	SPOPLPSP
I, frozen	NKSPTPPP
I, fry	MOTPPPQP
I, had	VPSNMONP
I, hoisin	PRMPQPPP
I, homemade	NFLPbPOP
I, i	XJPOPMSO
I, it	NQSPOPPP
I, kamaboko	PKUPPPPP
I, kopi	PTJPRPPP
I, milk	QJSPRNRP
I, mine	SMPPPPPP
I, no	XNMORMQN
I, oat	OOUPMORP
I, or fried	PPLPTPPP
I, plain	NPRPNPRP
I, pork	LQTPOOQP
I, potato	MROPTPPP
I, puerto	PMNPVPPP
I, raisin	PPTPLPPP
I, restaurant	OMJPZPPP
I, rice	SNMPSPOO
I, roasted	NSSPMPPP
I, salsa	PRPPNNRP
I, salt	SLQPPPPP
I, skinon	ONNPVPPP
I, soy	PQNPRPMS
I, then #exactg	LXMPQOQO
I, toasted	POTPMPPP
I, vegetarian	POMPUPOP
I, which	IOJOcNNO
I, whitened	POMPUPPP
I, with a	OOTPNNRP
I, with cheese	NNJP[PPP
I, with cream	MPMPVPPP
I, with gravy	MOMPVPPP
I, with my	LPWPNPPP
I, with oil	MOLPXPPP
I, with tomato	KPOPVOQP
I, \u00a5 figure	ONTPOPPP
I- #02	TMPPPOPP
I- #exactg	PRQPNOPP
I. a	ZKPPPPPM
I. apple	SPPPPNPP
I. banana	VMPPPPNP
I. oatmeal	TOPOPNPP
I/ #02	LPPPPUOP
I/ #exactg	LSQPOSNP
I/ baked	PSKPRPPP
I: #0000	VOPPPNNP
I: #01	XLPPPNOP
I: #02	WIPPRPOP
I: #03	SOPPSNNP
I: #04	_NOPMJMP
I: #05	VOPPPMPP
I: #exactg	TSPPLMPP
I: a	ULPPPPPP
I: energy	VMPPPMPP
I: figure	VRPPPLMP
I; #exactg	OVKPQPPP
I^ ^	TTNPRETO
I_ \u4eba	VPPPPPJP
I_ \u4ed4\u7fc5	PUPPPKPP
I_ \u5206	PPWPMNOP
I_ \u5269	WMLPPPPP
I_ \u540e	TLPPPPPP
I_ \u5473	PMUPOPPP
I_ \u5976\u8336	LWOPMPPP
I_ \u6d77\u5e26\u4e1d	NVMPOPPP
I_ \u70b9	VLPPPPNP
I_ \u81b3	OPOPPNVN
I_ \u83dc	KPSTOPPP
I_ \u8c46\u6d46	NWLPORNP
I_ \u9505	NQNPSPPP
I_ \u9505\u8d34	KUPPPPPP
I_ \u9985	PJSPSPPP
I_ \ub9db	POWPJPPP
Ia \u83dc	PULPPPPP
Iand #01	NSLPRORO
Iand #02	KVOOQOPP
Iand #03	NTKOTRNO
Iand #exactg	NUMPQPPP
Iand #exactoz	PNVPMPPP
Iand #unitbowl	LQRPOPSP
Iand #w0half	OPQPQPOP
Iand #w1	NUMPPORP
Iand #w2	MTOPPPPP
Iand #w2a	QXMPKPPP
Iand a	KZQNQMPN
Iand almond	PTQPLPPP
Iand apple	RLNPTPPP
Iand asize	OYJPPOPO
Iand aunitglass	NUNPQPNP
Iand aunithandful	MVMPQPPP
Iand aunitspoonful	PULPPPPP
Iand avocado	OUKPQPPP
Iand baby	PNSPPPPP
Iand bacon	OKWPPPPP
Iand beef	OKVPPPPP
Iand black	PTNPNPPP
Iand bok	PQLPTPPP
Iand broccoli	NXLPNNRP
Iand butter	UPLPPPPP
Iand cabbage	PSQPMPPP
Iand carrot	OQTPMOPP
Iand cashew	MNWPOPPP
Iand cauliflower	PJWPNPPP
Iand chamoy	PTLPPPPP
Iand chive	PKUPPPPP
Iand cilantro	OKVPPPPP
Iand coconut	KTPPRPPP
Iand coleslaw	PUKPQPPP
Iand cranberry	NNUPPPPP
Iand crisp	PUKPPPPP
Iand diced	LPUPPPPP
Iand dried	NMWPOPPP
Iand energy	ISNPSPSP
Iand extra	NZJPOPPP
Iand feta	NVRPKPPP
Iand fragrant	VPNPMPPP
Iand green	PQTPKOSP
Iand gruyere	PJUPRPPP
Iand had	YISOOOOO
Iand her	WKNPPPPP
Iand honey	PVMPMPPP
Iand hot	OVOPMPPP
Iand hundred	PKVPPPPP
Iand i	ZLNOONPO
Iand jam	VLLPSPPP
Iand kale	NNUPPPPP
Iand lettuce	OMVPNPPP
Iand meat	PIOPXPPP
Iand milk	NLTPRPPP
Iand mince	PMUOPPPP
Iand minced	PKUPPPPP
Iand oil	PNVPLPPP
Iand olive	KUPPPPPP
Iand onion	NOVPOPPP
Iand paneer	OKUPPPPP
Iand passionfruit	PNWPKPPP
Iand pea	PVQPIPPP
Iand pecorino	PMVPMPPP
Iand pesto	PQNPQPPP
Iand pickle	RNSPNPPP
Iand pita	OTMPPPPP
Iand pork	OMNPWPPP
Iand potato	MPNPVOPP
Iand ricotta	MNXPOPPP
Iand shrimp	OLXPMPPP
Iand simple	VPKPOPPP
Iand skin	NOMPUPPP
Iand slaw	PLTPPPPP
Iand soda	PNTPNPPP
Iand some	ORMPROQP
Iand spinach	NUMPQPPP
Iand sprout	MNUPPPPP
Iand stick	WIPPPPPP
Iand strawberry	OUMPPPPP
Iand swiss	KVPPPPPP
Iand tea	QTKPOORP
Iand teh	PVIPQPPP
Iand then a	MSOPOPPS
Iand then i	NRPPPPPP
Iand toast	MXLPPPPP
Iand toasted	PPUPPPPL
Iand tomato	LNTOSPPP
Iand turf	LTPPPPPP
Iand tzatziki	MTSPLPPP
Iand vegetable	MMRPUOQP
Iand vinegar	PKXPMPPP
Iand wedge	PULPPPPP
Iand white	LUOPPPPP
Iand yogurt	OUKPRPPP
Iand yolk	PNSPPPPP
Iand yuzu	WKOPPPPP
Ibut i	\\IOOOOOP
Iin #exactg	UOOPMPPP
Iin #unitbasket	WMLPPPPP
Iin #unittablespoon	UPLPOPPP
Iin a	RGXOOPQP
Iin almond	TPOPMPPP
Iin blanket	LSROPPPP
Iin chocolate	VOOPLPPP
Iin dark	VOOPKPPP
Iin egg	WONPMPPP
Iin figure	UNNPOPPP
Iin for	ULPPOPPP
Iin ghee	SOOPOPPP
Iin it	RMTMPPPP
Iin milk	VNOPLPPP
Iin my	TMPPOPPP
Iin oil	KPVPPPPP
Iin panko	UOOPMPPP
Iin sauce	MPNPTPPP
Iin springwater	PJVPPPPP
Iin sugar	WPMPLPPP
Iin the centre	PLTPPPPP
Iin the middle	NKWPQPPP
Iin the oven	WLOOOPPP
Iin the sky	TLPPPPPP
Iin water	UMOPOPPP
Iin white	VKSPLPPP
Imadewith #01	LTPPPPPP
Iof #03	TNPPPOOP
Iof #exactg	VMPPPNPP
Iof #unitcup	UPPPPKPP
Iof a	ZJPPOOOP
Iof bean	SNPPOTMP
Iof black	PLPPPVOO
Iof butter	NMPPPVOP
Iof cake	]OPPPFOP
Iof cheesecake	MNPPPUPP
Iof chicken	LOPPOYMP
Iof chocolate	PMPPPUOP
Iof chorizo	VLPPPOPP
Iof cream	TKPPPRPP
Iof crunchy	OMPPPWOP
Iof eggplant	WOMPMPPP
Iof espresso	RMPPNTOP
Iof frylight	TLPPPPPP
Iof grape	QLPPOVPN
Iof grilled	POPPPRPP
Iof halloumi	WOPPPKPP
Iof heaven	WPPPPJPP
Iof her	QLOPOVPP
Iof his	JNPPPXQP
Iof humble	VPPPPJPP
Iof it	NPOPOLZO
Iof kimbap	VJPPPPPP
Iof kimchi	KPPPPUPP
Iof milk	MMOPO[NO
Iof my	WLOPOPOP
Iof orange	RKPPPSPP
Iof parmesan	UJOPOTPP
Iof pineapple	UPPPNNPP
Iof plain	MOPPPWNP
Iof pork	WOOPMMPP
Iof protein	TPSPPJOP
Iof red	QUPPOMNP
Iof rice	WNOOLULO
Iof roasted	RMPPPRPP
Iof sake	WJOPPPPP
Iof salad	MPPPNUPP
Iof salt	VPPPPLOP
Iof sour	PNOPPUOO
Iof spaghetti	JPPPPWPP
Iof tea	UOQPOMOP
Iof the crop	VLOPOPPP
Iof the pie	VPPPPKPP
Iof them	FPPPPM^P
Iof tomato	PNNPOXMP
Iof tuna	KNPPPXPP
Iof us	UOPPPLPP
Iof vegetable	TNOPPOOP
Iof water	VMPPPMPP
Iof watermelon	OPPPPUMP
Iof wheat	LTPPPPPP
Iof white	RUOPOLOP
Iof worm	SPPPPMPP
Ion a	OJTPUOPP
Ion multigrain	OMOPTPQP
Ion my	VKPOOPPP
Ion rice	KLXPPPPP
Ion sourdough	MLRPUPPP
Ion the cake	VLOOOPPP
Ion the cob	OVKPPPPP
Ion the side	R\\GOMPPP
Ion the table	NVPPMPPP
Ion the train	NTRPLPQO
Ion toast	JTUOOOPP
Ion top	QWKPNPPP
Ior green	PPLPUPPP
Ior margarine	PLPPUPPP
Ior nut	SLMOUPPP
Ior onion	OLMRUPPP
Ior pork	PNKPWPPP
Ior reducedfat	OPMPUOPP
Ior white	PKMPXPPP
Iplus a	LVORMPPQ
Iso #w2	VOPPPNMP
Iso a	UMPPPNPP
Iso i	MWOOPOOP
Iso just	TMPPPOPP
Ithe #unititem	WOOPKPPP
Ithe cat	VJPPPPPP
Ithe rice	YJOPNPPP
Ithe trimming	LPVPNPPP
Ithe wall	MPPPTPPP
Ithe whole	TOPPNPPP
Ithen a	TSMPOPPN
Ithen extra	LVMPRPOP
Iwith #02	LTOPSNQP
Iwith #exactml	TOLPRPPP
Iwith #unitslice	IVNPSPPP
Iwith #unittablespoon	WPNPLPPP
Iwith #w0half	QLTPOPPP
Iwith a	MROPSORP
Iwith all	PPUPLPPP
Iwith aloe	MPUPNPPP
Iwith aunitbit	MUOPOPPP
Iwith aunitteaspoon	TQMPNPPP
Iwith bean	RQQOMPQP
Iwith beef	UNOPOPOP
Iwith butter	KTPPPPQP
Iwith cabbage	VOPPKPPP
Iwith chicken	UNOPPPPP
Iwith condensed	UPSPKOOP
Iwith crab	KQPPUPPP
Iwith cream	UQMPPPNP
Iwith curtido	NOLPWPPP
Iwith custard	QTLPPPPP
Iwith duck	PNNPUPPP
Iwith egg	MOUPOPPP
Iwith fried	PMUOOPPP
Iwith ghee	MRMPQPSP
Iwith milk	PXLPKOQP
Iwith mushroom	QLPPTPPP
Iwith my	JWOPNOPR
Iwith nutella	OUPPPJSP
Iwith oat	NUNPOPPP
Iwith potato	IQSPQPRP
Iwith rice	LPNPWOPP
Iwith salsa	NSNPPNTP
Iwith soda	TORPJPPP
Iwith steamed	POTPMPPP
Iwith sweet	MORSOOQP
Iwith white	KQMPTPSP
Iwith \u73cd\u73e0	OPWPNPNP
I\u00b6 lunch	PUPPLPPP
J#0,02	OPVPNPMP
J#0/02	LRPPPQQP
J#01	NWNOQSMM
J#01size	OSRPLSMP
J#02	RSPNSRKN
J#02size	KPWQLPQP
J#03	QTQOQSIN
J#04	MROOSNOQ
J#05	LNNOPVSO
J#exactfloz	RNPPOPRP
J#exactg	MWSPOQNL
J#exactl	OOWPLPPP
J#exactlb	NOUPOOPP
J#exactml	LWKPROQO
J#exactoz	MWKOSQOO
J#unitbottle	NPOPSPPP
J#unitbowl	PNOPQSPO
J#unitcan	PQTPKQOP
J#unitcup	PNUOPPNO
J#unitfinger	TMSPMPPP
J#unitglass	RRLPRQNO
J#unitpacket	PSNPOKTP
J#unitpiece	TVMPMNOO
J#unitpint	VPMPMPPP
J#unitplate	QTIPQNRP
J#unitpump	PLLPXPPP
J#unitscoop	KOQPTTMO
J#unitshot	RPLPSPPO
J#unitslice	NXMORPNO
J#unitsquare	QOMPWMPO
J#unitteaspoon	OOKPWQOP
J#w0a	PSKPRQPO
J#w0half	RUOPQKNO
J#w0shared	WLNPPMRQ
J#w0split	QNOOQNRQ
J#w1	TROPOONO
J#w2	TTKNOQPO
J#w2size	KPVPOPPP
J#w3	NSOOSOOP
J#w4	UPPPPOLP
J#x2	QULPMPQO
J100%	LONPVPPP
J^	UTOKWJPK
Ja	VPMLWPOL
Jabout	RSPOOPNO
Jacai	PNUPMPQP
Jadded	STOPNLPP
Jaffogato	PKUPPPPP
Jafter	YRJNOONQ
Jafternoon	RKSPQPPP
Jagain	LQTPPPPP
Jagar	TPRPKPPP
Jahi	PKVPPPPP
Jaioli	OOOPTPOP
Jaiyu	MLYPOPPP
Jaka	NTKPSPPP
Jalfredo	OVNPNPPP
Jall	ZLMOOOOP
Jalmond	NRTONQNP
Jalso	OSMPPNTO
Jam	WQOOLLRP
Jamericano	OTLPPQOP
Jamritsari	PTNPNMSP
Jantipasti	PMVPMPPP
Jappam	SRKPPQOP
Japple	MQSOSNOP
Jarancini	UPPPLPNP
Jare	WNNOOOPP
Jartichoke	KPVPOPPP
Jarugula	MJRPURPP
Jas	YHOOORPP
Jasahi	OPMPTPPP
Jasize	UTMOMOOO
Jasparagus	LOOPWQPP
Jat	^RHNMSJP
Jau	WPNPNNOP
Jaunitbit	RXMPKOPO
Jaunitbowl	OTSOLQNO
Jaunitbox	KPPPSPSP
Jaunitcan	UNLPTNQO
Jaunitcup	RWJOPOOO
Jaunitglass	YPJOONQP
Jaunitpack	OMOPVPPP
Jaunitpint	USNPNLOR
Jaunitscoop	QNMPUPPP
Jaunitside	TPRPJPPP
Jaunitslice	NNTOPROO
Jaunittablespoon	PPOOUNOP
Jaunittin	POUPKPPP
Jaunitwedge	NUMPPPPP
Javocado	VNOOOPOP
Jb	UROPLONP
Jbaby	URSPLJQP
Jbagel	SSMONPNQ
Jbailey	MPPPPNOV
Jbajra	PPPPPLTP
Jbaked	PRPOKTPO
Jbakery	SNPPPRMP
Jban	QLVPNPPP
Jbanana	WNSOLOOO
Jbanh	SOUPMMPP
Jbar	PMLOUPUM
Jbarbecue	RRNPMORP
Jbase	VPOPKPPP
Jbasil	QQLPRPRN
Jbaskinrobbin	LPPPTPPP
Jbatata	JVNPNSQO
Jbattered	OTOPMTNP
Jbean	PQOPQROO
Jbeef	RMSOQPOP
Jbeehoon	ROSPMPPP
Jbefore	SRNONQMQ
Jbell	RPRPMPPP
Jben	ONPPUNPP
Jbetween	TNQOPNQN
Jbhaji	SHUPQPOP
Jbig	YMRPLMPO
Jbindaetteok	SOKPRPPP
Jbing	OUKSOPPP
Jbircher	OUNPLPSP
Jbirthday	OKOPXPPP
Jbiryani	MUMOOPQQ
Jbiscuit	RNQPQPPO
Jbit	ONNPOVOR
Jbitter	NMSPRPPP
Jblack	TMNOQQNR
Jblanched	MTTPLPPP
Jblended	GO[OPPPP
Jbloody	UMTPKPPP
Jblt	QIVPPPPP
Jblue	PJTPSPPP
Jblueberry	TOLPRQNP
Jboba	RMNPSPPP
Jboiled	TWOOFQQO
Jborek	NOSPPPPP
Jboston	PPMPSPPP
Jbought	NTOPPPPP
Jbowl	OKUPRPPO
Jbrain	\\GNPPPPP
Jbran	RSLPPNQP
Jbreast	MPSPPQQN
Jbrekky	NQTPMPPP
Jbrewed	EO[PRPPP
Jbritannia	MSNPWOMO
Jbroth	QLROSNPP
Jbrought	JUPPQPPP
Jbrown	POJPYONQ
Jbrunch	LPPOPTOQ
Jbry	PQMPSPOP
Jbudae	OLVPOPOQ
Jbuddha	MNRPSPPP
Jbuilt	RLVPLPPP
Jbuldak	PTIPSPPP
Jbulgur	OWQPIPPP
Jbun	SQLQPQPO
Jbunny	PLUPPPPP
Jburger	NNSTOQLS
Jburnt	QRRPKPPP
Jburrata	NXMPLNRP
Jburrito	NKUQRPPO
Jbutter	NSMOVPON
Jbutternut	SOLPRPPP
Jbuy	UOLPPPPP
Jby	UKPOPTNP
Jcafe	VQNPRMMP
Jcai	RJXPKRPP
Jcake	NQNOTOQO
Jcalamari	NSRPNPPP
Jcalifornia	PRKPSPPP
Jcalled	QMPPORPP
Jcan	WRMPMPNP
Jcanadian	PLPPTPPP
Jcane	LVPPNPPP
Jcantaloupe	PTMPOPPP
Jcap	QPMPTPPP
Jcappuccino	POMPUPMS
Jcaramel	OJPOUOTO
Jcarrot	PMTPORKS
Jcart	MIZPPPPP
Jcat	UNNPPPPP
Jcauliflower	OVOPKPQO
Jcava	PJWPPPOP
Jcaved	KPPPPTQP
Jcelebrated	KXOPPPPP
Jcelsius	NOOPTPPP
Jcereal	OSMPQPNR
Jcevich	XQLPKPPP
Jchaat	PHYPOPPP
Jchai	QOLPSPPP
Jchana	NPQPNVNO
Jchap	PQTQJPPP
Jchar	TKRPOPPP
Jcharsiu	LSQPRQNP
Jcheddar	OMPOURNO
Jcheese	QPOORQOO
Jcheeseburger	QMUOSNOP
Jcheeto	OQMPTPPP
Jcheong	PLVPOLTP
Jcherry	HMWPNQVP
Jchia	PLUPNQPO
Jchicken	QOLQSPQO
Jchickpea	NWMQLQPP
Jchilaquile	PTMPPPPP
Jchili	POMPTRNQ
Jchilled	UKPPPPPP
Jchip	RNMPRPPP
Jchipotle	OQUPKPQP
Jchobani	ROTPMRLP
Jchocolate	TKLOYOPO
Jchoi	PQTPLPPP
Jchop	JWLPTPPP
Jchopped	POUPLQPP
Jchor	ROTPKPPP
Jchorizo	TKUPMPQO
Jchuka	ROPPOPPP
Jchwee	PMUPNPPP
Jciabatta	QOTPMPPP
Jcilantro	NQLOWPPP
Jcinema	LTOPPTPN
Jcinnamon	NLQPUNSO
Jclam	OUQOMQOP
Jclaypot	QJVPPPPP
Jclementine	TROPPNNP
Jclotted	PTQPJRPP
Jcloud	LTPPPPPP
Jcluster	LPPPPPTP
Jcoated	OMMOWPPP
Jcoco	MPPPSQOP
Jcoconut	QSNOMRQN
Jcoffee	PLNOWRON
Jcoke	TPLROPQO
Jcold	YSJPLRMP
Jcomposed	PJVPPPPP
Jcooked	NRNRQQNO
Jcooky	OKKO]OQO
Jcorn	SQROLPPP
Jcorned	PNRPQPPP
Jcorner	TNJPUPPP
Jcornflake	PSNPOPPP
Jcoronation	PJOPVPPP
Jcost	VLPPPOOP
Jcottage	RVOPKNQP
Jcould	VPPPPKPP
Jcouldnt	QLPPPSPP
Jcountry	OPUPLPPP
Jcovered	OULOWLOO
Jcoworker	SOOPPOPP
Jcracker	PUMONQMQ
Jcranberry	JRPPTTMP
Jcraving	ULOPQPPP
Jcreamy	MOLPXPPP
Jcrisp	OUPONROO
Jcrispy	PLRPRSMP
Jcroissant	QSORPLPP
Jcross	QSPPMPPP
Jcrouton	QNSQMPPP
Jcrumpet	OTPPNPOR
Jcucumber	NTQQMRKR
Jcullen	VOPPOLPP
Jcumin	LNPPVPPP
Jcup	VNOPLQOP
Jcurry	LPUPORMP
Jcutlet	RPRPMPNR
Jdaikon	MQ[PGRNP
Jdal	QXQPFPNQ
Jdan	OPRPLNUP
Jdanish	MOTPQPPP
Jdark	QQOORONQ
Jdate	WPNPQKQO
Jday	PRNPQPOP
Jde	SNRPLPQP
Jdeal	PPKPVPPP
Jdeep	OQPPPPPP
Jdeli	POUPLPPP
Jdemi	PUKPPPPP
Jdessert	LSOPOSPP
Jdeviled	OPNPUNOP
Jdevoured	UKPPPPPP
Jdidnt	UFK\\NPPP
Jdiet	VONPQNOP
Jdig	NNWPNPPP
Jdigestive	KSOPQQQP
Jdined	KWOPPPPP
Jdinner	JPQOPVPP
Jdipped	OQNPSPPP
Jdirty	POYPKNOP
Jdog	VPQOPNNO
Jdon	MNSOUPNP
Jdont	XPPPPJPP
Jdou	PQLPOUOP
Jdouble	JNTOXQNO
Jdown	NOOPPUOP
Jdr	PLLPYPPP
Jdrained	OXLPNPPP
Jdrank	XKOOPOPP
Jdried	LTQPOOPP
Jdrink	NNOPVPPP
Jdry	QTLOQNQO
Jdu	SSQPIPPP
Jduck	QUNQLNQQ
Jdumpling	USIMQROO
Jduring	TPNPPPOP
Jdusted	WPNPMPPP
Jdying	UPPOPLPP
Jear	LRTPNPPP
Jearl	QQKPVOPP
Jeasy	TRLPKQRP
Jeat	UJJPXPPP
Jebi	OTQPLPPP
Jegg	RQROMQNO
Jeggplant	PMTPPRNP
Jelse	YKOOOPOP
Jemerald	OPRPOPPP
Jempanada	YPMPLMPP
Jenchilada	TQOPMPPP
Jenergy	]OIOROMM
Jenglish	SQKQRQMP
Jenjoyed	UPOOOOPO
Jess	VOKPPPPP
Jeveryone	[HPPPMPP
Jeverything	QSLPPPPP
Jexactly	UQMPPNPP
Jextra	R\\LOKONO
Jfage	OPOPRPPP
Jfairy	PKVPOPPP
Jfajita	QKWPMPPP
Jfan	LPUPPPPP
Jfashioned	LOSPOPTP
Jfeather	MUPPOPPP
Jfeatured	ULPPPPPP
Jfiber	PPPPVOKP
Jfibre	OORPVOLP
Jfig	LPPPRNTP
Jfigure	KSLPUSNP
Jfilled	QMOOVOOO
Jfinger	PPOPORQO
Jfirm	QPSPMPPP
Jfirst	VQNPMMQP
Jfish	RPOORNQP
Jflake	TQLPOQOP
Jflan	PNLPWPPP
Jflapjack	LQRPNPSP
Jflat	XRMPMPMP
Jflatbread	OLVPPPPP
Jflavored	LNNPSPVP
Jflight	XOLPPPMP
Jfluffy	QOSPNQPP
Jfolded	HRVPPQPP
Jfood	JXPPNPPP
Jfor	WKSPNNPO
Jforgot	TLPPPPPP
Jfrancomanca	PPPPTNMP
Jfreekeh	PPVPJPPP
Jfrench	ROOPQOQP
Jfresh	QLPPUPNP
Jfrite	PLTPPSNP
Jfritter	MPUPOOQP
Jfrom	[CWNPNQO
Jfrozen	NSLQRORO
Jfrugra	PRKPSPPP
Jfruit	KORPUPOP
Jfry	NQQOOQPQ
Jfryer	MTOPNQPP
Jfu	OOTPNOQP
Jfun	OPKPVPPP
Jgado	TKSPNPPP
Jgai	PVMPMPPP
Jgammon	RTPPKPOP
Jgarden	ORKPSROP
Jgardenia	PSNPOPPP
Jgarlic	NVMOQRLP
Jgave	KSOPPSOQ
Jgenki	POKPVPPP
Jget	VLPOPPPP
Jghost	PLUPNPPP
Jgiant	PPVPJPPP
Jgilgeori	PKUPPPPP
Jginger	XMKPQONR
Jgive	XKNPPPPP
Jglass	PL]PHONQ
Jgloriously	KVPPPPPP
Jglutinous	PLWPNPPP
Jgnocchi	TQOPOPLQ
Jgo	TSLOQPMP
Jgoat	QISPRPRN
Jgoing	WKPPOPPP
Jgolden	NPPPOPSO
Jgoreng	PPUOLQOO
Jgouda	QSKPRPPP
Jgraham	MOPPTPPP
Jgrain	SKRPNQQP
Jgranola	VPMOMQSL
Jgrated	MSSPKPOS
Jgreek	SORPNOQO
Jgrilled	TXMPGPPO
Jground	NTUOJQOP
Jguava	PLOPUPPP
Jguksu	TSIPPPPP
Jgyoza	PVOPKPPP
Jgyro	ORUPIPPP
Jhaagen	PLPPUPPP
Jhad	SUNMNPOO
Jhaggi	PRPPNPPP
Jhainan	MSMSOPPP
Jhair	VLOPPPPP
Jhakka	PVLPNPPP
Jhalf	PKSPTPNP
Jhalloumi	PQPPORMR
Jhalo	OLYPKPRP
Jhand	LSTPNOQP
Jhandful	RSOPKSNP
Jhard	QOLPSQQP
Jharissa	OQUPLPPP
Jharusame	TPMPNPRP
Jhash	PUNPMPPP
Jhave	YLPMOPPP
Jhavent	VOPPPKPP
Jhazelnut	PULPPRNP
Jhe	\`JPPPGPP
Jhead	OLUPQPPP
Jheytea	NKYPROMP
Jhim	UMOPPPPP
Jhobnob	NUMPOPQP
Jhoe	NPUPONPP
Jhold	PNNURPNP
Jhome	JRRPPQRP
Jhomemade	PMSPPPPP
Jhoney	NMLPZNRP
Jhopper	MVMPPPPP
Jhot	XPNOPNOO
Jhour	RQSPLPMQ
Jhungry	VKPPPPPP
Ji	CTOMNWZN
Jice	OLZOLPPP
Jicecream	LMUPRPQO
Jidli	PTQOMPPO
Jie	OLUPOPPP
Jikea	RRPPNLRP
Jim	YNOOOLPP
Jimmature	PNLPWPPP
Jindian	WLQPOMPP
Jindulged	TNOPOPPP
Jinnout	HPZPOPPP
Jinto	VINPVNOP
Jis	WITOPOOP
Jisnt	UMPPPKSP
Jit	OTQOOMQQ
Jitalian	NNSPQQMR
Jits	RLVOPNOP
Jjacket	TYLPLPMP
Jjaffa	OOQPOLVP
Jjajangmyeon	NVLPPPPP
Jjalapeno	PQJPVPPP
Jjam	PSLPQRNP
Jjambalaya	UPRPNMNP
Jjerk	PSPPNOQP
Jjerky	QSNOOPPP
Jjian	SMUPNNPP
Jjianbing	KRSRNPPP
Jjiang	SOTPKPPP
Jjicama	MWOPMPPP
Jjowar	PUOPLMSP
Jjuice	LNPOWMTN
Jjuicy	UNPPPMPP
Jk	PTMPPQOP
Jkake	PWLPMPPP
Jkakigori	PRJPTPPP
Jkala	PNIPZPPP
Jkale	TKTPOOPP
Jkalguksu	UNOPMPPP
Jkaraage	OOVPMROP
Jkari	NVOPMPPP
Jkat	TKLPUPOP
Jkatsu	TJQPRPQP
Jkaya	PTLPOMUP
Jkcal	PPVPJNRP
Jkebab	QMRPQPOQ
Jkeema	PTOPMTMP
Jkefir	QSMPOSNP
Jkfc	NOUPNNRP
Jkhao	SJUPOPPP
Jkhong	PLNPWPPP
Jkidney	OOJPXOQP
Jkiller	NOOPUPOP
Jking	QTLPOOPP
Jkingfish	OOVPLPPP
Jkir	OOSPNPPP
Jkit	OLTPPPPQ
Jkopi	KPLPZPPP
Jkorean	NTNPONUN
Jkorma	PRMPQPPP
Jkueh	OKUPQPRO
Jkura	OPMPSSNP
Jkwayteow	JNUSONUN
Jl	WOQPMNOP
Jlabel	KPPPPPSR
Jlacroix	PLOPUPPP
Jlactosefree	OPMPUPPP
Jlaksa	LRSRNPPP
Jlamb	SOTONMOR
Jlarge	PRMPQQOP
Jlassi	PJUPQPPP
Jlast	UPLOPOQP
Jlate	JUTPMPPQ
Jlatte	NMSROOQP
Jlavender	LMQPRTPP
Jlay	QNMPUPPP
Jleaf	KUMRRQOP
Jleeuwen	LPPPPQRP
Jleft	VROOOMOO
Jleftover	SSOPKQPP
Jlemak	PTLPQPPP
Jlemon	OPIQUPRO
Jlentil	TLTOOTKO
Jlettuce	OPTPMPOR
Jlight	LPKPYOQP
Jlightly	PSNPOPPP
Jlike	[IQOOOOO
Jlindor	SPMPPNSP
Jlist	TOLPPPPP
Jlittle	SJNPTROP
Jliver	NPVPLPPP
Jloaded	PKYPLPPP
Jlobster	MPUPNPPP
Jloin	PTRPKPPP
Jlos	MPPPSPPP
Jlotus	PLTPPPPP
Jlowfat	ONKPXPPP
Jluckin	NMXPMPPP
Jlunch	QQMONUPN
Jluncheon	PMOPTNRP
Jluosifen	PSJPSPPP
Jmac	TQRNLPQP
Jmacaroni	SOSPKPPP
Jmacchiato	PPVPMPNP
Jmade	LOYOOQNO
Jmaggi	MVJPNRRP
Jmaking	TLPPPPPP
Jmalai	UOPPJRQP
Jmalt	QUMPMPQO
Jmandu	NNRPPSOP
Jmaple	RPOPTPMP
Jmargherita	NLSQSNQO
Jmarksandspencer	LMPPWPPP
Jmary	PPUPLPPP
Jmasala	RMSPOROO
Jmashed	LSTPMPPP
Jmaska	PSMPPPPP
Jmatcha	QONPPMUP
Jmayonnaise	TRLQKRPP
Jmcmuffin	RVLNOPPP
Jme	RLOPQTOP
Jmeal	MNWRJRPP
Jmeatball	NUQPMPPP
Jmedjool	RPSPLOPP
Jmee	RPQQHSQP
Jmeiji	KPPP[LNP
Jmelt	MRSPOPQO
Jmendocinofarm	PLPPUPPP
Jmeringue	ONVPMPPP
Jmethi	KVPPNQPP
Jmezze	PJVPPPPP
Jmicrowave	OQLPTPPP
Jmilk	OUSPLNOP
Jmilkshake	TIVOMPQP
Jmilo	SKUPRPLP
Jmin	ISNPPSSP
Jminced	SUSPEPPP
Jmindful	POLPUPPP
Jminestrone	NQSPPQNP
Jmini	QRRPISOP
Jmint	TNPPPQNP
Jminute	LSOPQQPP
Jmiso	TPOPPOOP
Jmixed	QPZPHNOP
Jmixue	RNOPUNNP
Jmocha	LOLRVQPP
Jmom	KOPPVPPP
Jmoma	PPPPUMNP
Jmomo	LVPPONRP
Jmonster	MQOPSPPP
Jmoon	PLPPQPSP
Jmore	NUKPNSQP
Jmorning	LRTPMUMP
Jmortadella	OKSPSPPP
Jmuffin	KTROPRNO
Jmug	NNWPMPPP
Jmui	OMVPNPPP
Jmuller	PISPTPPP
Jmultigrain	NPNPTPRO
Jmushroom	PSJPRPPQ
Jmussel	NOVPLNSP
Jmustard	RSKPVMNO
Jmutton	MTMPQPPP
Jmy	WQONONON
Jmyself	QNOPPRRP
Jnaked	OPUPLPPP
Jnasi	QSTPGQOP
Jnature	OONPTPPP
Jnear	UMQPOPOP
Jnearly	VMPPPNPP
Jnew	TQMPOOQO
Jnext	VNMPPQOP
Jnibbled	YJPPOPPP
Jnight	QULPMPQP
Jnimbu	QLVPNQOP
Jno	QLJSTRSL
Jnondairy	MNNPVPPP
Jnonfat	QNQRNRNP
Jnoodle	NQPPTPNN
Jnori	TMPPPPPP
Jnot	XOOORKNP
Jnothing	WNNPNPPP
Jnow	SPPPPPNO
Jnut	PTIPTPPP
Jnutella	TRMOOQNP
Jo	QSQOJPRP
Joat	RMTOMNQQ
Joatcake	NYMPNPPP
Joct	LTPPPPPP
Joff	TQLOOPQP
Joil	TMOOOQPQ
Jok	IPPPPPWP
Jokonomiyaki	NNTPPPOR
Jold	SPOPSPLP
Jolipop	PPLPTPPP
Jolive	QOSOMNSP
Jone	OOJPVPRP
Jonion	NTRPMPOP
Jonly	HSOQOTSP
Joolong	OMUQNPPP
Jorange	SUPOKMPQ
Jordered	VNQPMMNR
Joriginal	MONPVPPP
Jout	PJUOOQRO
Jover	TNOOQPOP
Jovernight	TQPPKPQO
Jozoni	PLTPPPPP
Jpack	KRVPMPRP
Jpacked	ULPOQPPP
Jpaik	PMLPVPPP
Jpalak	PVMPMPPP
Jpancake	LVPPMRQP
Jpaneer	RNQPNROP
Jpanera	NLTPSPPP
Jpanna	TRNPLPPP
Jpanzanella	JQTPQPPP
Jparfait	ONVOMPPP
Jparma	NRPPMTPP
Jparmesan	SOGQVPQP
Jpassionfruit	RJKPYPQO
Jpaste	OWNPLNUN
Jpastrami	KORPSRPP
Jpea	NROOROPP
Jpeach	QPNOTOPN
Jpeanut	OJMO[PPQ
Jpear	PONPVPMP
Jpearl	NORQOMUO
Jpeking	PPPPPKUP
Jpenyet	QLTPOPPP
Jpepper	MVLQOPQQ
Jperiod	UPPPPKPP
Jpersonal	OOWPJPPP
Jpiccata	PQLPSPPP
Jpick	PPVPJROP
Jpicked	FQNRPYPP
Jpickled	RUMPLQPP
Jpie	PSMOTPNO
Jpilau	PPPPPTKR
Jpiled	SNSPMOPP
Jpine	PSRPLPPP
Jpineapple	TOPPMQPO
Jpiped	MPQPUPNP
Jpizza	LMSQUQNO
Jplace	XLOOPOPP
Jplain	[TKOHPOO
Jplate	KOVPORNR
Jplatter	PPVPJPPP
Jpoached	PUNPJSPP
Jpodi	PSPPKNTP
Jpoha	RTGPSPPP
Jpoke	RPMONOVO
Jpomegranate	MQNPTMSP
Jpop	NTNPORPO
Jpopped	NMOPVSMP
Jpoppi	PMLPVPPP
Jpoppy	LOPPUPPP
Jpork	OOUOQPNP
Jpost	KTNPPSPP
Jpot	PQTPNNPP
Jpotato	MUOOQOOR
Jpoured	KQRPOTPP
Jpower	POMPVMPP
Jprep	RLSPPOOP
Jpressed	KPSPTMQP
Jpret	NKMPZPPP
Jpringle	NSKPRPQP
Jprobably	NPPPPOUO
Jpropercorn	OPNPTPPP
Jprotein	XRROFQNO
Jprovolone	MNQPSQPP
Jpub	OULPPPPP
Jpudding	MUOPOQPP
Jpuerto	OPPPQPPP
Jpuff	RTKPOPPP
Jpulled	JOSRQQPP
Jpumpkin	SSKOPMSP
Jput	QQMPQTPM
Jputu	PWIPPPPP
Jquest	QNXPJPOP
Jquich	RNPOLRSO
Jquick	KOQPOPPV
Jquinoa	RLRRPPPP
Jradish	NRQPNMQR
Jragi	STOPKLTP
Jramly	MOQPTPPP
Jramyeon	STLPPPOO
Jran	VLNPPPPP
Jraspberry	QOOPTOPO
Jrava	PUNPMNRP
Jravioli	LTLPTPPP
Jraw	KOEOdOPO
Jreally	WMPPPNOP
Jred	TKRORPOO
Jreese	ROOPSRMO
Jregular	RTLOOPPP
Jrelished	WJPPPOPP
Jremedy	PNUPLPPP
Jrestaurant	QULPNMQR
Jrib	PMUPNRNP
Jrice	QSPOPMMS
Jricotta	OWMPKROP
Jring	MRPPQPOR
Jripe	JQPPSQRP
Jrissole	OTRPLPPP
Jroasted	PVQPKPPO
Jroe	RPSPMPLS
Jromaine	SKRPPPPP
Jroot	TPRPKPPP
Jropa	PULPOPPP
Jrose	SLTPMPRP
Jroti	RTOPJOPR
Jrotissery	MXMPOPPP
Jrou	PZKPMNPP
Jrun	SPRPMPOP
Jrunning	TPLPPPPP
Jryvita	MTMPROQP
Jsaag	PVLPNPPP
Jsaba	JPOPWPPP
Jsabudana	NVMPOMUP
Jsage	NVOPMPPP
Jsago	MOXPMPPP
Jsaid	VMPOPPPP
Jsalsa	PRPPMTNP
Jsalt	OLKPWQRP
Jsalted	SLMNVPQO
Jsaltine	SMLPTPPP
Jsambal	NWNRJOPQ
Jsamgak	MRUPLPPP
Jsan	PKTPRPPP
Jsandwich	OJYOSONO
Jsashimi	RQRNKQPP
Jsauce	MPOQUPMQ
Jsauteed	PRNPPSNP
Jsavoured	XHPPPPPP
Jscallion	RTLPOPPO
Jscallop	NSLPSPPP
Jschezwan	PPSPMPMS
Jscoop	OSJPUPOO
Jscooped	OWKPOPPP
Jscotch	RWJPONPP
Jscrambled	SSMPMSOP
Jsea	QMNPVQMP
Jseabass	NTQPNOQP
Jseafood	PMVPLROP
Jseason	MPTPOQPP
Jsecond	QULOPPPP
Jseekh	STNPLPOP
Jseitan	PVKPOPPP
Jself	OONPTMSP
Jsemiskimmed	OSLPSPQP
Jserving	LIGOhOOO
Jsesame	URNPONNP
Jset	PKTQOROP
Jsev	QOUPKRNP
Jseveneleven	RKOPRPRP
Jsha	PPKPUPPP
Jshabu	PMVPMPPP
Jshake	PBXPUPRP
Jshare	NRPPPLVO
Jsharp	NOVPMPPP
Jshawarma	PLTPPPPP
Jshe	XKPPOOPP
Jshepherd	RSPPKMTP
Jshin	PSJPRQPP
Jshirasu	MVMPPPPP
Jshirataki	PULPPPPP
Jshirley	RLTPMPPP
Jshogayaki	PLSPPRNP
Jshoyu	MNUPPRNP
Jshredded	USQPLKTN
Jshrimp	QSPONOQN
Jsince	VNPPMPPP
Jsipped	WIPPPPPP
Jsister	WNPPPNOP
Jsixinch	OLVPOPPP
Jskinless	NOMPVOQP
Jskipped	TMOPSPNP
Jslender	WJPPPPPP
Jsmall	MWPOPPNO
Jsmash	MSRPOPPP
Jsmoothy	RB^PNQPP
Jsnack	JVLPOUQP
Jsnacked	NUOOOQPP
Jsnap	SPIPSSNP
Jsoaked	UJQOPQPP
Jsoba	OYLPMQOP
Jsoboro	VOOPLPPP
Jsoft	NPOOTPPP
Jsold	VKPPPPPP
Jsoldier	PJWPOPPP
Jsoup	SRRPMOLQ
Jsour	QUKPQPNQ
Jsous	PPLPTPPP
Jsoy	RMUPKPNR
Jsparkling	RKNPUPPP
Jspicy	QRNPQQOO
Jsponge	QOTPMPQP
Jspring	UNNPQMPP
Jsprite	KPTPPPQP
Jsprout	NSSPLROP
Jsqueezed	HPUPPTPP
Jsquid	QPPPMRSM
Jst	POPPQMTO
Jstarbuck	QLPPSQPP
Jsteak	OPUNPOMQ
Jsteamed	TYLOKOOO
Jsteeped	LPUPPPPP
Jstew	MXLPOQLS
Jstewed	SSNPNPOO
Jsticky	MOPPTPOQ
Jstirfry	OIVPPUMO
Jstirred	LRUPNPPP
Jstock	PMNPUPPP
Jstore	OPNPPMUR
Jstrawberry	QMMPWNOP
Jstrength	NKRPUPPP
Jstring	TRKPOPOP
Jsub	PMUPNORO
Jsubway	MOSPTONP
Jsuch	VMMPPPPP
Jsugar	JNNSVQQP
Jsugarfree	KPOQUPQO
Jsultana	PVNPPONP
Jsumo	PRKPTOPP
Jsun	NRLOSSPO
Jsunflower	OTRPKQPP
Jsunny	KPPPUQOP
Jsuntory	PNKPVPPP
Jsup	PUMPMPPP
Jsuper	OMXPLPPP
Jsupreme	PJPPVPPP
Jsurmai	TQMPOPPP
Jsurrendered	JPPPPVPP
Jsweet	PLLOYNRP
Jswiss	LMSSQPPP
Jsyrup	PROQMQKU
Jtaco	SJSOTMRO
Jtagine	PROPPPMS
Jtaiwan	IPPPWPPP
Jtaiwanese	PVQPJPQP
Jtake	UPPPPLPP
Jtaking	UPPPPKPP
Jtall	KKSQVPPP
Jtam	OONPUPPP
Jtapa	POLPUPPP
Jtaro	OMNPWPPP
Jtartar	PTNPLQQP
Jtea	NLTPRQOP
Jtelur	QVMPLPPP
Jten	UPSPMLOP
Jtender	OOJPVRPP
Jteochew	PYIPOPPP
Jtequila	ONLPWPQP
Jteriyaki	NTRPMNRP
Jtesco	POPPUNOP
Jtexa	SSPPKQOP
Jthai	UPMPOPQO
Jthali	OGYPQPPP
Jthan	VLOPPOPP
Jthanksgiving	PLVPPOPP
Jthat	WKUNMOQN
Jthere	G\\QOPOOP
Jthi	NQOOQQQP
Jthick	OOSPOPPP
Jthigh	MRROPPRN
Jthin	RUJOOPPP
Jthing	VNOPPLRO
Jtiffin	PPTPLPPP
Jtikka	TOPPNQOP
Jtilapia	ORLPSRNP
Jtim	OOSPLQSP
Jtiny	PMRPLPTP
Jtiramisu	TMPPPMSP
Jtkg	PIWPPPPP
Jto	ZJPPNMRO
Jtoad	RVKPMPPP
Jtoast	PUSOLNOP
Jtoasted	RQLPQQPP
Jtoasty	SJWPONPP
Jtofu	QSQOMOOO
Jtomato	RMOPSQLP
Jtonkatsu	OLXPMPPP
Jtook	KLQXOQPP
Jtop	LSOPPQRO
Jtopped	NUSONOOP
Jtororo	MMWPPPPP
Jtortilla	MRKPVOQO
Jtossed	PLQPSQPP
Jtown	PPPPTMPP
Jtrail	QOWPHPPP
Jtrain	VKPPPPPP
Jtreat	LPPPPTPP
Jtrifle	OPVPLPPP
Jtru	PMNPUPPP
Jtruffle	ONRPONVN
Jtsukemen	SSNPPMPP
Jturkey	NPROPQQO
Jtzatziki	OPPRNSQM
Judon	MOVPOPOP
Jum	NSUPLPPP
Junsalted	PPTPLPPP
Junwrapped	VJPPPPPP
Jup	SNROOOQO
Jv	KPOPVPPP
Jvada	OMUPPPPO
Jvalley	PLOPUPPP
Jvan	QKMPWOPP
Jvaran	TPNNPPPP
Jvegetarian	PVNPMPPP
Jvery	WOOOPMOP
Jvictoria	VNOPNNQP
Jwaffle	QQMPOPRO
Jwagamama	PNOPSPPP
Jwaitrose	MPPPVNPP
Jwalked	VPPOPPPL
Jwalnut	MNPPTPSO
Jwarm	OSMPNRQP
Jwas	WKSOKRPO
Jwatching	UPPPPLOP
Jwatermelon	SKPPRQPP
Jwe	KZOOPNOP
Jwedge	PMSPQPOP
Jweetabix	WPMPOOOP
Jweetbix	QTMPOPPP
Jweighed	LRSPPPPP
Jwheat	POMPUPPO
Jwheel	OJZPLPPP
Jwhey	OMUPPPOQ
Jwhich	PQSOOOOO
Jwhile	XNMNNTMO
Jwhiskey	POTPMPPP
Jwhite	OONPVPOO
Jwhitened	PONPTPPP
Jwho	VPPPPNMP
Jwhole	SQIOTPOQ
Jwholemeal	PLOOTTNO
Jwill	ULPPPPPP
Jwine	PSLPRPPP
Jwing	KUPPPPQO
Jwingstop	RQRPLPPP
Jwinter	PLUPPPPP
Jwithout	ILM\\SPPP
Jwonton	RLWPLPRN
Jwrap	ROSROMPP
Jwrapped	NLWOQPPP
Jxian	KSMPUPPP
Jyakiniku	KTPPQPPP
Jyakitori	PQUPJMSP
Jyam	TSJPONRP
Jyogurt	QRPPMUHR
Jyorkshire	OONPTQOP
Jyou	MPRPUPMP
Jyukimi	SPSPLPNP
Jyupdduk	LSRPPPPP
Jzaatar	PVJPPPPP
Jzaru	WNOPPMPP
Jzero	QQLPUOPP
Jzinger	LPLPVSOP
J\u4e24\u9938\u996d	OLVPOPPP
J\u5143\u6c14\u68ee\u6797	NPMPUPPP
J\u70e7\u9e2d\u996d	KOPTPPRP
J\u8c46\u6d46	KUPPPPPP
J\u9505	NVNOPPPP
K#0/01	NNVPNPPP
K#01	RTPOLSNO
K#02	QWONMNPO
K#03	URKOOPRO
K#04	YMPOJQPP
K#05	ULROJTPO
K#exactg	HZOMWKRM
K#exactml	IQVPPROO
K#exactoz	HTOPRTPO
K#unitbag	OONPULSP
K#unitbite	SVPPJPNP
K#unitbottle	PWJPPPPP
K#unitbowl	QXOPJNPP
K#unitbox	OPTPMPPP
K#unitcan	LOWPNPPP
K#unitcup	LVROMMSO
K#unitfinger	LPPPPTPP
K#unitglass	RSMPOMSP
K#unitpack	KTSPQPOP
K#unitpiece	LXPPOONP
K#unitpump	PKWPNPPP
K#unitscoop	QKWPOQMP
K#unitserving	MWNPORNP
K#unitslice	MQPOOTPO
K#unitstick	RMTPLPQP
K#unittablespoon	IYNOORPQ
K#unitteaspoon	MXKONRQO
K#w0half	MXOOORLQ
K#w0two	QPTONMOQ
K#w1	WLTOPLOO
K#w2	IQNOQWQO
K#w2a	NWMPMRPP
K2	SMTPLPPP
K2%	MPPPTRMP
K^	VTQLQMNL
Ka	VOQMNTMM
Kabout	QUPOKQOO
Kaccount	WNKPPPPP
Kactually	YKPPPMPP
Kadded	JQJO]QOO
Kadmin	VLPPPOPP
Kaffair	VPPPPJPP
Kafter	RTPOJQOP
Kafternoon	SPQPLOPP
Kagain	YMNPONPP
Kaged	GWPPPRPP
Kago	YLPPNPNP
Kairport	SNPPPPPP
Kajitama	OULPOQPP
Kalien	MPPPSPPP
Kall	[IOPNOPO
Kalmond	ITOOTSNP
Kam	PPTPLORP
Kamericano	RUOPLNPP
Kamul	PPPPPSMP
Kany	UPPPLPPP
Kanyway	TOOPOMRO
Kapple	TPOOPNQP
Kare	YKPPPMPP
Kas	XIPPORPP
Kasize	RRNPORNP
Kasparagus	SUOPLNOP
Kat	TPROLTLO
Kate	YOOORINP
Kau	TNSPMOPP
Kaunitbag	RMRPPQNP
Kaunitbit	ISRPORQP
Kaunitbox	UPPPPMNP
Kaunitglass	QSJOPSPP
Kaunithandful	NULONQRP
Kaunitspoon	LXMPOQPP
Kave	UPPPOONO
Kavocado	LPTPOROO
Kayam	OOPPRMSP
Kbaby	RPRPLPPP
Kbag	UOOPRKOP
Kbagel	LOMOXQOO
Kbaguette	LNMPYOQP
Kbaked	TJSPROOO
Kbaklava	WJPPPPPP
Kball	NPMPQWLP
Kbamboo	NMTPQPPP
Kbanana	PPRONNUN
Kbar	MNMOXUMO
Kbarbecue	KTRPQPOP
Kbase	TRRPNJPP
Kbatch	MTOPPPPP
Kbean	PVSNMONO
Kbeansprout	TMORONRP
Kbecause	NSOPNRPP
Kbechamel	PMUPOPPP
Kbeen	UPPPLPPP
Kbeer	POOPMWOP
Kbefore	PVMPOQMP
Kberry	MOPORQSO
Kbetween	LQWPMPPP
Kbhaji	OTPPLSNP
Kbiscuit	SSNOSMNO
Kblack	ROQPONRP
Kblanket	ONOPOUPP
Kboba	SLRPRMPP
Kboth	VNPPOQMP
Kbottom	NROPTNPP
Kbought	UQPPLPPP
Kbowl	MKQPTTPP
Kbox	RJPPRLSS
Kbraised	RLTPMORP
Kbranch	TOPPPMPP
Kbread	NPTOOROO
Kbreadstick	LWNPMRPP
Kbreak	UNPPPNPP
Kbreakfast	RSOPNKOS
Kbrew	MLQPWPPP
Kbrewed	LPPPPTPP
Kbrioch	RMPPSKSP
Kbroccoli	RRPPLQPP
Kbroth	PNZOKOPP
Kbrulee	LPNPTPQP
Kbts	TLPPPPPP
Kbun	PNSOTNOO
Kburger	SSNPNOPP
Kburrito	OPMPXMPN
Kbutter	OUMOMSQO
Kbuttered	UIRPPPPP
Kby	WMNPMRPP
Kc	LUNPSOPP
Kcabbage	MTSOMORP
Kcaesar	SOTPMLPP
Kcafe	OXLPNPOP
Kcake	ISROQUNO
Kcame	SMORPOQP
Kcan	TQOPNNPP
Kcandle	VIPPPQPP
Kcap	NMPPQUPP
Kcaper	PVPOKPPP
Kcappuccino	TLNPSQOP
Kcaramel	NPOPTQNP
Kcarb	ULPPPPPP
Kcarrot	NOROQSNO
Kcashew	VMMPQSNO
Kcentre	OKYPPMPP
Kchana	OORPPTLP
Kcheddar	MOROOSQO
Kcheeseburger	IRPPRSPP
Kcherry	RRKPQQPP
Kchicken	MQTOSQMO
Kchickpea	QRUONLPP
Kchilly	ORTPLPPP
Kchip	JXMORTMO
Kchocolate	OSMOSSMO
Kchole	RKSPPRNP
Kchop	JRQPQRPP
Kchow	OKPPTTOP
Kchoy	PVMPOMQP
Kchunk	OQOPQPPP
Kchutney	KQUPMOSP
Kciabatta	RJRPSPPP
Kcilantro	POWPLMRP
Kcinnamon	QRQPLQPP
Kclam	OKRPSPPP
Kclass	XQMPNNPP
Kcoated	NJNPXRPP
Kcoating	ONLPXPPP
Kcob	RNQPNSNP
Kcocoa	NMSPRQPP
Kcoke	PVLPMPRP
Kcolada	VMPPPLPP
Kcold	PRQPPMQP
Kcoleslaw	NTUPHOSP
Kcollard	MTSPLPPP
Kcombo	MVPPLPPP
Kcongee	UKOPPPQP
Kconsult	TLPPPPPP
Kcooked	QQKOSQPO
Kcooky	LROPTPPO
Kcorn	JOYPNQPP
Kcornflake	WIRPPNPP
Kcourtesy	SMPPPPPP
Kcovered	OMUPNORP
Kcrab	KTTPMPQP
Kcracker	KUPOMUOP
Kcrayfish	KVPPPOPP
Kcream	MVNRMPQO
Kcreamer	RQLPSNQP
Kcreme	LSRPLTPP
Kcross	NOOPRSPN
Kcrowned	KTPPPRPP
Kcrunch	KTTPMPPP
Kcrust	QLJO\\NOP
Kcube	SPLPPRPP
Kcucumber	MQSOPNRO
Kcup	HOPPTUPP
Kcurd	UNOPMQPP
Kcurtido	PMTPOQOP
Kcut	ONQPPUMP
Kcycle	TLPPPPPP
Kd	UPPPNOOO
Kdad	VJPPQPOR
Kdal	NROOSRLP
Kdate	SQNPQOPP
Kday	\\LOPPLOP
Kde	SRJPTNPP
Kdidnt	URMPOMPP
Kdigestive	MUPPMQPP
Kdiner	PQSPLPOQ
Kdinner	MPLO]LOO
Kdip	MZJPOPPP
Kdipped	LNVPPPPP
Kdipping	MTNPQOQP
Kdog	WMOPONPP
Kdone	[KPPLOOP
Kdoor	VLOPPPPP
Kdosirak	KUPPPPPP
Kdoubanjiang	PKUPPPPP
Kdough	NTOPOPPP
Kdoughnut	KOOPTSPP
Kdrained	NLZPMPPP
Kdrank	JWMPQPPP
Kdressing	MRMPUOQP
Kdried	KTSPLQQP
Kdrink	HUONWPOP
Kduck	LVOPQMQP
Keach	UNMOQRNO
Kearl	LSPPRNPP
Keasy	PVMPMPPP
Keat	LURPNPPP
Keaten	NQURIPRP
Keating	XLPPPKRP
Kedam	PLTPPPPP
Kedamame	PQMPPSOP
Kegg	MPTONSPO
Kenergy	\\QKOKOPO
Kess	KPPPUPPP
Kextra	OVNOOPOO
Keye	ZINPPPPP
Kf	WNOPOMPP
Kface	[GOOPPPP
Kfar	TPPPPMPP
Kfast	XLPPPNPP
Kfat	HPKO_OPP
Kfermented	PMSPOPPP
Kfever	VNMPOPPP
Kfigure	QLWORLOO
Kfilled	FRSPTQPP
Kfillet	MMPPQUPP
Kfilling	NLYPNPPP
Kfinger	KOPPPXOP
Kfinish	LPNPWPPP
Kfinished	TPNOPOOP
Kfirst	MVNPNQPP
Kfish	SLSPMROP
Kfishball	PMVPMPPP
Kflake	MSOPQNRP
Kflavored	LK[POPOP
Kfloss	OSPPRLPP
Kflour	MQQPQPPP
Kfluffy	WPNPPLPP
Kfog	UJPPPPPP
Kfood	TQOPLPQP
Kfor	[LMNWINP
Kfrappuccino	QNOPNQTP
Kfree	UNNPPPPP
Kfridge	VMMPOPPP
Kfried	LQROQRPO
Kfrijole	KQTPPPPP
Kfrosted	KSPPPSPP
Kfrozen	NPPPVPMP
Kfruit	JUOPQSOO
Kfry	ISOOSVMQ
Kfull	RLOPTOPP
Kgai	MUNPPPPP
Kgalbi	WJOPPPPP
Kgarden	NYOPJQOP
Kgarlic	KXOONPQP
Kgave	TPOPQMPP
Kghee	MUNPOLUP
Kginger	KRSPOQPP
Kgirl	WLPPOQMP
Kgoal	UPPPPLPP
Kgoat	MPRPRQPP
Kgochujang	OOTPNPPP
Kgolden	QTQPNMPP
Kgone	XMNPPMPP
Kgood	RKUPOPPP
Kgoogle	TMPPPOPP
Kgoreng	MQPPQPQP
Kgot	ZMOOQIRP
Kgourd	QOTPKPPP
Kgow	NONPSSOP
Kgrain	JSRPPQPP
Kgrapefruit	TNLPSPPP
Kgreek	OZLPQLOP
Kgreen	JUROPPPO
Kgrilled	SOSPMOOP
Kguinea	VJPPPPPP
Kgummy	LUOPPPPP
Khad	]OQONIOO
Khair	WIOPPQPP
Khalf	QTMPNQOP
Khalfsugar	OOTPNPPP
Kham	OOUPPONP
Khand	MUPPNQPP
Khar	VIRPQOOP
Khaving	UOPPPLPP
Khelping	SPPPPJSP
Kher	VNOPPOOP
Kherb	RPLPQPPP
Khere	VOOPPLOP
Khike	UPOPONPP
Khoisin	RLPPRRNP
Khome	QXQOKNOO
Khomemade	KKFPhNOP
Khoney	MVQOKRPO
Khorseradish	OYKPMQPP
Khot	PSSPMONP
Khotcake	KVPPPPPP
Khotdog	SMPPOPPP
Khour	WPMPNNQP
Khouse	WLPPONPP
Khovi	PLTPPPPP
Khr	WJOPPPPP
Khungover	VPPPPJPP
Ki	YPOOOJQO
Kiced	MSLOROSO
Kidli	LTOPRPOP
Kim	WJPPPOPP
Kinside	NG]OOQPO
Kinstant	SLOPSPPP
Kinto	IPVPRPPP
Kis	]HOPPMPP
Kit	SPVNKOPO
Kitem	WKPPPLRP
Kjalapeno	POVPKOQP
Kjam	UTPOIOQO
Kjar	UPMPPNPP
Kjerky	VNNPPMQP
Kjuice	JPROTQQO
Kjujube	SPRPLPPP
Kjust	TPNONSOP
Kk	UPPPOJRP
Kkacang	OTSPJPPP
Kkatsu	ONOPSRPO
Kkcal	LNOPOPSU
Kkettle	TPPPPLPP
Kkid	UJTPOPPP
Kkidney	OOVPNPPP
Kkimbap	RLOPSPPP
Kkind	VKTPLOQP
Kkiwi	PWPPIPPP
Kknife	TNPPPNPP
Kkombucha	PNLPVPPP
Kkopitiam	PPVPMONP
Kkoya	PPLPUPPP
Kl	TNMPQPPP
Klady	UTNPLMPP
Klamb	RMOPSQOP
Klanded	UKPPPPPP
Klasagna	QNPPOSPP
Klatte	PQLOTPQN
Klavosh	PWNPKPPP
Klaw	TMPPOPPP
Klayered	OMWPMPPP
Kleaf	WNKPQQOP
Klech	PRTPKPPP
Klecture	UNOPNPPP
Kleek	LNOPWPPP
Klemonade	NKSPSPQP
Klettuce	QNVOMOPO
Klight	NSGOXSOO
Klightly	KVPPPPPP
Klime	PROPOQOP
Kline	WKPPPOPP
Kliver	ORNPRPPP
Kliving	KUPPPPPP
Klobster	LPPPTRPP
Klog	VLPPPOPP
Klogging	TOPPPLPP
Klol	\\JPLPOQP
Klolly	NPPPPUNO
Klong	OOTOOQPO
Klorraine	UKPPPPPP
Klowsugar	NLSPSPPP
Klunch	UQROLJSO
Kluncheon	PSRPLPPP
Klychee	MTOPPORO
Km	VNRPOKQP
Kmacaron	TLQPPPPP
Kmade	SMOPVMPP
Kmalteser	TLPPPPPP
Kmango	ROMPOUPO
Kmaple	IRQPPTPP
Kmapo	RKSPPPPP
Kmarathon	WLPPPMPP
Kmargarine	LRLPWPPP
Kmarinara	MRQPNPSP
Kmary	NOUPNQPP
Kmasala	JSPPSPPP
Kmash	SSOPOMPP
Kmashed	TQPPQKPP
Kmask	ZIMPPPPP
Kmatcha	OTLPTNPP
Kmate	MNPPPTPP
Kmayonnaise	LOYOPONO
Kme	\\EPPPNPP
Kmeal	QXPOSKMN
Kmean	ULRPPPMP
Kmeanwhile	RNPPPPPP
Kmeat	KKNP^OPP
Kmedium	HPOPXRPP
Kmelon	SRMPQLQP
Kmelt	WLPPQLPP
Kmexican	QOOPTLRP
Kmi	WKPPQNPP
Kmilk	HRTNVPQN
Kmin	ZMKPOOPP
Kmince	RMUPLROP
Kminced	MNSPSPPP
Kmini	GSNPVTOP
Kmint	JVQPMQRP
Kminus	RMTPPMPP
Kmix	MOPPUROO
Kmixed	QHTPTPPP
Kmode	XJOPPPPP
Kmore	VSNPNOLP
Kmozzarella	SLVPLOPP
Kmuffin	QPNPTOOO
Kmum	TNPPRLQP
Kmuscat	LQOPOTPP
Kmushroom	PNTOQQNO
Kmy	XQPOLMQP
Knaan	PVOPKVKP
Knail	\\DPPPPPP
Knapa	PLWPMPPP
Knasi	OSKPSPPP
Knext	TMOPPPPP
Knight	YNPPMLOQ
Kno	RLTQRISP
Knondairy	NPLOXOPP
Knonfat	GWMPWNPP
Knoodle	MQSOTMPO
Knori	PMSPQPPP
Knugget	TNOPPQMP
Knut	OPNPSROP
Knutella	OSPPPKSP
Ko	OUMPNKVP
Koasi	PRRPMPPP
Koat	LMSOUQOP
Koff	QLNPQTPP
Koil	UNOPLQRO
Koj	L[LPNPOP
Kokra	NUQPLPPP
Kolive	QRVPHQNP
Komelette	RZNPPEPP
Konce	JTPSPPPP
Kone	OPPPPULP
Konigiri	JTOPPSPP
Konion	MJYOORPP
Konly	VPQPNJRP
Konsen	PRKPTPPP
Koolong	NQPPQTMP
Korange	TUNPLQOO
Kout	VONONPPO
Koven	XPOPOKPP
Kover	QMVOKRPO
Koyster	LXLPORNP
Kp	OPPPPMOV
Kpad	VJOPQNRP
Kpain	UPPPPKPP
Kpakora	SSPPMMPP
Kpale	PTPPPLPP
Kpan	TONPORNP
Kpancake	SONPPROP
Kpancetta	RKRPQPPP
Kpanini	MJNPYQPR
Kpanko	PLTPPPPP
Kpapadum	PTIPSQOP
Kparatha	UNOPMSNP
Kparmesan	SULPNOPP
Kpasta	OQMPTMRP
Kpaste	QPTPJQPP
Kpastry	KQWPOOPP
Kpav	MMUPPQPP
Kpea	QRPPORMO
Kpeach	LSQPOQQP
Kpeanut	OOSOPQPO
Kpecan	PRNPOQPP
Kpepper	RLVOKSOO
Kpeppermint	TNOPPOPP
Kpepperoni	LUPPOROP
Kpepsi	PTMPOSNP
Kperilla	NNUPPPPP
Kpesto	LWOPOPPP
Kphoto	WLPPPNPP
Kpickle	TTPOLPOO
Kpickled	LVRONPPP
Kpie	ULSOQOMO
Kpiece	JNRPQUPP
Kpineapple	OLUPPROO
Kpink	VMPPPNPP
Kpinto	OMXPMPPP
Kpita	NLPQTQPP
Kpizza	NRPOTONO
Kplain	RITPNTOP
Kplan	XLPPPLPP
Kplantain	LVMPQPPP
Kplate	JUPPNPTP
Kplenty	TPOPNPPP
Kpm	SPPPONPP
Kpoached	LPSPPRQP
Kpod	TLRONRPP
Kpoint	WOPPNLPP
Kpollo	QJRPTPPP
Kpop	JQRPRQPP
Kpoppadom	PSMPPPPP
Kporiyal	PUQPJPPP
Kpork	NNUORNPO
Kportion	LPPPPOUP
Kpot	SIRPQPQP
Kpowder	SPKPUONP
Kpretzel	RSNPRNON
Kprince	POUPLPPP
Kproblem	XHPPPPPP
Kprosciutto	KTRPOPPP
Kprovolone	OLUPPRPP
Kpuerto	MMKP\\PPP
Kpuff	LPUPNTMP
Kquartersugar	NMOPVPPP
Kquich	RLOPPSPP
Kradish	QRTPJQOP
Krain	XONPONOP
Krajma	SPPPPLRP
Kramen	PNPPSPPP
Kramyeon	VOQPOLNP
Kran	VJPPPPPP
Kranch	OXMRKPPP
Krasam	SKSPOPPP
Kraspberry	PWKPNRNP
Kraw	MRPPPSNP
Kred	NSSOLUMO
Kregular	KOQPUPPP
Krelish	LWNPNOQP
Krepeat	XHPPPPPP
Kreport	SMPPPPPP
Krest	NPOPPOWN
Krestaurant	LRQPSOOP
Krican	PMNPVPPP
Krice	OQUPPSLN
Kripe	NLOPPXPP
Kroasted	MVPOMROO
Kroll	IMQOUSRO
Krolled	NJWPORPP
Kroot	NSRPQLPP
Kroti	QMNPS[FP
Krun	TNRQNMPP
Krye	NWPPKROP
Ks	TQOPLPPP
Ksabrina	TNMPPPPP
Ksabzi	OQTPLPPP
Ksagu	PPPPPKUP
Ksake	NRMPQULP
Ksalad	OUKOSQPO
Ksalt	QQQPSJPP
Ksam	WLPPPMPP
Ksambal	NROPPNSP
Ksambar	OTRPKPPP
Ksamosa	UKPPPROP
Ksandwich	MNMOZQNO
Ksat	UPOPLPPP
Ksatsuma	NSNPUPMP
Ksaturday	SNPPOPPP
Ksauerkraut	KOQPPUPP
Ksausage	PLROQTNO
Ksay	ZGPPPPPP
Kscallion	LRUONQOP
Kscone	RORPNSOM
Kscrambled	SJMPVQOP
Ksea	KRSPNSPP
Kseafood	TLOPUMPP
Kseasoning	JTQPQPPP
Ksecond	OTOPOPPP
Kseed	LTPPPPQP
Kseltzer	PRJPTPPP
Ksent	TOPPPNPP
Kserve	SPNPOPPP
Ksesame	SOQPNOQP
Ksession	WMPPPMPP
Kset	SPNPSMPP
Kshake	KQMPVTNO
Kshaped	XOPPPIPP
Kshoot	PPLPTPPP
Kshortbread	KUPPPQPP
Kshot	JSNPQUPP
Kshredded	TKSPONQP
Kshrimp	LPROPRQO
Kside	MTJQQTPP
Ksilk	LTPPPPPP
Ksimmered	NOVPMROP
Ksize	MMRPQPSP
Ksized	IPPPPVRP
Kskin	MQLPVRPP
Kskinless	NRMPWMPP
Ksky	VLPPOOPP
Kskyr	SLNPTMSP
Ksleep	VOQPOKPP
Kslice	GPOOUURO
Ksliced	KPVPMRPP
Ksmall	JSSPRMRP
Ksmoked	PSNPPPPP
Ksmoothy	LQNPVQPN
Ksoaked	NLVPPPPP
Ksoba	PONPRORP
Ksoda	KTTPNOOP
Ksold	TLPPPPPP
Ksorry	XOPPPKPN
Ksoup	SXMOQKOO
Ksour	MPTPOPPP
Ksourdough	KPTPQQOP
Kspaghetti	MQPPSNRP
Ksparkling	OSMPQPPP
Kspicy	HTSPRPPP
Kspin	WOPPPOPL
Kspinach	NSSPKPQP
Kspread	LXMPOQOP
Ksprite	PSPPQMPP
Ksquare	KPQPQTPP
Ksriracha	PTMPOPPP
Kst	VKOPROOP
Ksteak	RMOPPSPP
Kstick	PONOPSPP
Kstraw	MPPPOTPP
Kstrawberry	NUPPORMO
Kstrip	SOSPMOPP
Kstuck	TJPPPRPP
Kstuffed	MPPPPSPP
Kstuffing	MSQPOPQO
Kstyle	TLNPSQPP
Ksub	OSNPVKOP
Ksugar	QUNOLRPP
Ksugarfree	MNNPVQPP
Ksultana	SMOPPSMP
Ksumac	NNUPPPPP
Ksummer	RNPPPPPP
Ksunday	SPOPNOQP
Ksweet	PUQOHQRO
Ksweetened	MMOPXPPP
Kswiss	TKVPNMPP
Ktable	MSPPQPPP
Ktaco	OKNOVTNO
Ktahini	NOTPOPPP
Ktakoyaki	UNPPPMPP
Ktamago	LNUPNSPP
Ktamagoyaki	SKSPPPPP
Ktartare	ONUPNPPP
Ktau	MRPTNPPP
Ktea	OXIOSOPP
Kteh	MVKPRPPP
Ktemperature	JPVPPPPP
Kteng	VPMPMPPP
Kteriyaki	KTQPQPPP
Kth	YHPPPPPP
Kthali	OUNPOPPP
Kthat	XQQOOHPP
Kthecha	PPPPPLTP
Kthey	VNPPPMPP
Kthi	XPOPPKOP
Kthick	NOPPUPOP
Kthin	JSRPRQPP
Kthing	UORPNLPP
Kthousand	PKVPOPPP
Kthreeinone	LWOPONRP
Kthrough	TMRPNOPP
Kticket	TPPPPLPP
Ktill	WNOPOOPP
Ktiny	LPPPPTPP
Kto	ZPPOKMPO
Ktoast	UOLOROPO
Ktoday	_MONOLNN
Ktoffee	RJVPNPPP
Ktofu	SPTONLQO
Ktogether	PQSPLPPP
Ktomato	OOVNQPNO
Ktomorrow	XPOLPPMP
Ktoner	TLPPPPPP
Ktongue	JRPPPSPP
Ktonic	JTOPTQOP
Ktoo	LRQPNSOP
Ktop	SVLPMOOP
Ktopped	JQTPQROP
Ktopping	SMMNWMRP
Ktortilla	QKPPOWOP
Ktoum	PNLPVPPP
Ktreat	VPOPMOOP
Ktrimming	PPMPTPPP
Ktsukune	NPVPMPPP
Ktutorial	TLPPPPPP
Ktype	TMKPVPOP
Kunder	PLUPMRPP
Kunsalted	LNQPUQPP
Kunsweetened	SPHPVPPP
Kup	SULOONOP
Kus	UKPPPPPP
Kusual	MSSPMPPP
Kvalley	JPPPPURP
Kvanilla	NSRPNSMP
Kvegan	OPMPUPPP
Kvegetable	ONOOYOOO
Kvegetarian	MNSPRPPP
Kvermicelli	NOQPPOSP
Kvide	PKUPPPPP
Kvinegar	SMOPPQQP
Kvista	UKPPPPPP
Kwafer	VPQPKOPP
Kwait	\\OMPPNJP
Kwakame	PULPNSOP
Kwalk	WLPPPOPP
Kwanted	VKOPPPPP
Kwas	WJLN[LPO
Kwatermelon	MXNPONPP
Kwe	ZJNPQMPP
Kweather	VLPPPNPP
Kweekend	XIPPOPPP
Kwell	WSPPOHPP
Kwent	ULPPPOPP
Kwere	PRQPMNSP
Kwheat	PQLPUOPP
Kwhich	EQHOfOOO
Kwhile	SNNONUOO
Kwhite	MPSOTQNO
Kwhole	TIWPLQPP
Kwholemeal	RIPPWOOP
Kwild	MUMPPQPP
Kwinter	PWJPNPPP
Kwithout	OOQPPMTP
Kwork	VOPPNPOP
Kworth	]IOPMPOP
Kwrap	UGMPZOPP
Kwrapped	LLWPQPPP
Kyam	OJVPQPPP
Kyesterday	SLPPORPP
Kyoga	VKPPOPPP
Kyolk	OIYPQOOP
Kyorky	PNVPLPPP
Kyoutiao	QOLPUPPP
Kyum	MRNPPTQO
Kzero	MUKPTPOP
K\u5473	MPWPLPPP
K\u5b8c	VPOPKPPP
K\u73cd\u73e0	MOOPUPPP
K\u8089\u677e	UOPPLPPP
K\u83dc	QQRPKTNP
K\u997a\u5b50	OVPPPKPP
K\u9ebb\u9171	MVMPPPPP
L#01  banana	OORPPPPP
L#01  cob	TNOPOPPP
L#01  corn	PUKPPPPP
L#01  donne	UMOPOPPP
L#01  go	ULPPPPPP
L#01  lemon	TLPPPPPP
L#01  mochi	PLTPPPPP
L#01  nest	VMNPOPPP
L#01  patty	TONPOPPP
L#01  pita	PLTPPPPP
L#01  roll	UNPPNPPP
L#01  t	VKOPPPPP
L#02  #w2	PMPPPTPP
L#02  biscuit	VJQPOPPP
L#02  carrot	PLTPPPPP
L#02  egg	PIWPQPPP
L#02  fishball	PNRPPPPP
L#02  frozen	PKUPPPPP
L#02  more	VLOPOPPP
L#02  nos	VLOPOPPP
L#02  pod	VJPPPPPP
L#02  rasher	UKQPPPPP
L#02  seed	XHPPPPPP
L#02  spicy	PQKPUPPP
L#02  spray	VLOPOPPP
L#02  t	WJOPPPPP
L#02  tender	KUPPPPPP
L#02  ula	ULPPPPPP
L#02  wrap	RKTPPPPP
L#02 - #01	UPPPPMOP
L#02 in - #01	PPPPTMPP
L#03 and a	LPPPPTPP
L#04  my	LPSPQPPP
L#exactg  #exactg	RPPPPSKP
L#exactg  dry	QNSPPPPP
L#exactg  extra	KRTPPPPP
L#exactg  fiber	TLPPPPPP
L#exactg  flour	PSMPPPPP
L#exactg  glass	OLPPPVPP
L#exactg  greek	OKVPPPPP
L#exactg  hazelnut	PTMPNPPP
L#exactg  jumbo	PRTPPJPP
L#exactg  kernel	OMTPPPPP
L#exactg  oat	PLVPNPPP
L#exactg  pate	PUKPPPPP
L#exactg  port	TLPPPPPP
L#exactg  protein	TNMPRPPP
L#exactg  raw	ONUPPPPP
L#exactg  roasted	PUKPPPPP
L#exactg  serving	ONPPPUPP
L#exactg  sesame	PLTPPPPP
L#exactg  skinless	PPLUPPPP
L#exactg  strawberry	PUKPPPPP
L#exactg  sugar	WMLPPPPP
L#exactg  whole	SSRPPMJP
L#exactg in pod	MPSPPPPP
L#exactg of baked	MSPPPPPP
L#exactg of boiled	MUOPPPPP
L#exactg of brewed	LTPPPPPP
L#exactg of buttery	UKPPPPPP
L#exactg of chewy	UKPPPPPP
L#exactg of cooked	JWOPPPPP
L#exactg of crisp	VLPPPOPP
L#exactg of crunchy	TLPPPPPP
L#exactg of custard	UKPPPPPP
L#exactg of homemade	JVPPPPPP
L#exactg of juicy	TLPPPPPP
L#exactg of nutty	TMPPPPPP
L#exactg of pepper	WJOPPPPP
L#exactg of raw	MUOPPPPP
L#exactg of sunny	VJPPPPPP
L#exactg of syrup	ULPPPPPP
L#exactg of tangy	UKPPPPPP
L#exactg of warm	XHPPPPPP
L#exactjin  #02	MOPPPUPP
L#exactml  #w2	PTPPPLPP
L#exactml  custard	PSMPPPPP
L#exactml  diet	PWIPPPPP
L#exactml  orange	PKUPPPPP
L#exactml  semi	NMUPPPPP
L#exactml  soy	PNRPPPPP
L#exactml  unsweetened	PIWPPPPP
L#exactml  water	PMTPPPPP
L#exactoz  glass	PUPPPKPP
L#unitbite of a	VPPPPKPP
L#unitcup  cooked	LNWPPPPP
L#unitcup  cottage	PKUPPPPP
L#unitcup  dry	LPUPPPPP
L#unitcup of chunky	ULPPPPPP
L#unitpiece  spicy	NNTPOPPP
L#unitshot  extra	JPVPPPPP
L#unitslice of #02	PTPPPLPP
L#unitslice of american	PLTPPPPP
L#unitslice of cucumber	PLTPPPPP
L#unitslice of wholemeal	PMUPNPPP
L#unitsquare of chocolate	PTMPPPPP
L#unittablespoon  hl	NTOPPPPP
L#unittablespoon  olive	PLTPPPPP
L#w0half  egg	PJWPPPPP
L#w0half  lemon	PLTPPPPP
L#w0half  lemonade	NNUOOPPP
L#w0half  milk	NNVONPPP
L#w0half  noodle	UOMOPPPP
L#w0half  rice	QNJPWPPP
L#w0half  roll	ULPPPPPP
L#w0half  strength	LPOPVPPP
L#w0half  turkey	PLUPPPPP
L#w0shared  platter	TPOPNPPP
L#w1  energy	OOPPTQNO
L#w1  ripe	UOLPPPPP
L#w1size  crisp	SNPPPPPP
L#w3  #w4	UNOOPOOP
L1  meat	PPSPMPPP
L196  double	PNNPUPPP
L2% ) milk	PNPPRPPP
L^  #0/003/4	SRPPPLPP
L^  #unitfinger	OUPPPKPP
L^  #unitpot	PUPPPKPP
L^  #unittablespoon	PNPPPTOP
L^  #w0a	NLPPPVPP
L^  5	TLPPPPPP
L^  a	NPPPPRPP
L^  amul	LTPPPPPP
L^  aunitside	TPPPPLPP
L^  avocado	TLPPPPPP
L^  b	VJPPPPPP
L^  banana	LTPPPPPP
L^  benedict	TLPPPPPP
L^  bfast	UKPPPPPP
L^  blood	TLPPPPPP
L^  brandy	UKPPPPPP
L^  burnt	UKPPPPPP
L^  canned	OQPPPPPP
L^  celestial	KUPPPPPP
L^  cereal	LTPPPPPP
L^  champagne	VJPPPPPP
L^  chippy	KUPPPPPP
L^  club	KUPPPPPP
L^  cold	MTPPPPPP
L^  combo	KUPPPPPP
L^  compose	LTPPPPPP
L^  costa	VKPPPPPP
L^  costco	TLPPPPPP
L^  crabby	SMPPPPPP
L^  crispy	KVPPPPPP
L^  cu	LUPPPPPP
L^  cutting	SMPPPPPP
L^  dabba	WIPPPPPP
L^  dessert	TLPPPPPP
L^  dinner	VKPPPPPP
L^  dr	TMPPPPPP
L^  drink	VLPPOPPP
L^  durian	KUPPPPPP
L^  elevense	TLPPPPPP
L^  extra	LTPPPPPP
L^  foam	UKPPPPPP
L^  free	TLPPPPPP
L^  frozen	MTPPPPPP
L^  fry	JVPPPPPP
L^  full	IWPPPPPP
L^  girl	ULPPPPPP
L^  got	SMPPPPPP
L^  grande	MNPPPUPP
L^  graze	LTPPPPPP
L^  gs	GYPPPPPP
L^  gujju	LTPPPPPP
L^  half	TLPPPPPP
L^  harmless	MTPPPPPP
L^  hoesik	TLPPPPPP
L^  hong	LUPPPPPP
L^  ice	SMPPPPPP
L^  innocent	KUPPPPPP
L^  inside	JVPPPPPP
L^  item	UOPPPLPP
L^  jar	NVPPPLPP
L^  jerseymike	TMPPPPPP
L^  juice	LTPPPPPP
L^  kena	SMPPPPPP
L^  kind	LTPPPPPP
L^  konbini	LTPPPPPP
L^  layover	TLPPPPPP
L^  leftover	UKPPPPPP
L^  louisa	KUPPPPPP
L^  madeleine	VJPPPPPP
L^  manner	KUPPPPPP
L^  marigold	JVPPPPPP
L^  meal	ULPPPPPP
L^  medium	NNPPPTPP
L^  mint	TLPPPPPP
L^  mon	TLPPPPPP
L^  mr	UKPPPPPP
L^  mtr	LTPPPPPP
L^  mum	SMPPPPPP
L^  new	TLPPPPPP
L^  office	UKPPPPPP
L^  old	LTPPPPPP
L^  open	LTPPPPPP
L^  pack	MWPPPLPP
L^  pan	LTPPPPPP
L^  payday	UKPPPPPP
L^  poppy	SMPPPPPP
L^  prof	TLPPPPPP
L^  pudding	TLPPPPPP
L^  quest	LTPPPPPP
L^  random	TLPPPPPP
L^  raw	MUOPPOPP
L^  red	ULOPPPPP
L^  rokeby	MSPPPPPP
L^  roll	KUPPPPPP
L^  saffola	LTPPPPPP
L^  sage	TLPPPPPP
L^  sahur	UKPPPPPP
L^  saw	UKPPPPPP
L^  scooped	MTPPPPPP
L^  shady	UKPPPPPP
L^  sheet	MUPPPNPP
L^  short	WIPPPPPP
L^  small	TMPPPOOP
L^  soft	LUPPPPPP
L^  soup	LTPPPPPP
L^  sour	VJPPPPPP
L^  spider	MSPPPPPP
L^  steak	LTPPPPPP
L^  sticky	MTPPPPPP
L^  strawberry	LTPPPPPP
L^  subway	MTPPPPPP
L^  surf	LTPPPPPP
L^  sweet	TMPPPPPP
L^  tall	NOPPPUPP
L^  tea	UKPPPPPP
L^  trip	LTPPPPPP
L^  tuna	NNUPPPPP
L^  twining	LTPPPPPP
L^  upper	LTPPPPPP
L^  vegetarian	LTPPPPPP
L^  venison	NRPPPPPP
L^  warm	JVPPPPPP
L^  wine	SMPPPPPP
L^  \u591c	VJPPPPPP
L^  \u5988\u5988	UKPPPPPP
L^  \u5c0f\u9f99\u867e	UKPPPPPP
L^  \u663c	UKPPPPPP
L^  \u9ed1	LTPPPPPP
L^ in a	SPPPPNPP
La  beef	OMTPPPPP
La  big	VJPPPPPP
La  cereal	VKOPPPPP
La  crackling	TLPPPPPP
La  crisp	UMPPPPPP
La  croissant	MMUPQPPP
La  deep	VJPPPPPP
La  dinner	OULPPPPP
La  double	UISPPPPP
La  extra	ULOPPPPP
La  free	VJPPPPPP
La  full	UKPPPPPP
La  go	LPPPTPPP
La  kaiser	MNVPOPPP
La  microwave	LTPPPPPP
La  mugful	ULPPPPPP
La  nana	LTPPPPPP
La  nip	UKPPPPPP
La  papad	PKUPPPPP
La  pasta	TMOPPPPP
La  peach	QSMPPPPP
La  pickle	VOLPPPPP
La  plain	JOWPPPPP
La  potato	MNTPRPPP
La  ramekin	SMPPPPPP
La  rice	XKNPOPPP
La  schmear	UKPPPPPP
La  second	WLOPNPPP
La  sizzling	SMPPPPPP
La  sliced	MUOPPPPP
La  steaming	TLPPPPPP
La  stroopwafel	MSPPPPPP
La  sub	OMUPOPPP
La  ting	LUOPPPPP
La  trifle	TMOPPPPP
La  waffle	NUNPPPPP
La  warm	WKOPPPPP
La  zero	LTPPPPPP
Labout  #04	GPPPPTVP
Labout  #w0a	VPPPPMNO
Labout  #w2	LPPPPPTP
Labout  #w4	LOPPPQUP
Lactually  #w2	KPPPPPUP
Ladded  a	LPPPPTPP
Ladded  bacon	NVMOPPPP
Ladded  fat	MPOOUPPP
Lafter  #w2	VPOPPPKP
Lalphabet  soup	TLPPPPPP
Lalphonso  mango	PNLPWPPP
Lamti  bhaat	PUPPLPPP
Lapple  almond	PUPPKPPP
Lapple  cinnamon	PLQPTPPP
Lapple , sliced	VPKPPPPP
Lapprox  energy	PPPPPPLT
Lapricot  #w0half	PPPPWPJP
Laround  #w2	TPPPPPMP
Laround  #w3	UPPPPPLP
Larugula  salad	PNPPRPPP
Las  a	SPPPPNPP
Lasahi  dry	PPLPUPPP
Lasize  egg	PKUPPPPP
Lassembled  a	UPPPPKPP
Lat  #02	YPPPPKMP
Lat  #03	TOPPPOOP
Lat  #w2	VPPPPOMP
Lat  energy	MPPPPPXK
Lat the cheshire	SMOPPPPP
Late  #01	LPPPPOUP
Late  #02	HPPPPQWP
Late  #03	KPPPPRRP
Late  #w0three	MPPPPPVL
Late  #w1	HPPPPRVP
Late  a	LPPPPSRP
Late the whole	MOPPPSQP
Lattap  chee	PPMPTPPP
Launitbite of tomato	VJPPPPPP
Launitcup of broccoli	PKUPPPPP
Launitcup of unsweetened	MTPPOPPP
Launitglass of warm	LTPPPPPP
Launitknob of butter	PKUPPPPP
Launitstack of #w2	OMPPPTPP
Launitteaspoon of honey	PMSPPPPP
Lavocado  rice	PKRPSPPP
Layam with nasi	PKUPPPPP
Lb  #02	RPPPPNPP
Lbacon  #02	PPPPPJVP
Lbacon  avocado	PKPPVPPP
Lbad  apple	TMPOPPPP
Lbagel  #01	PPPPPPPP
Lbagel  scooped	MNYPLPPP
Lbagel  toasted	LPUPPPPP
Lbagel with lox	PVLPNPPP
Lbaguette with bry	OKVPPPPP
Lbajji  #02	PPPPOMTP
Lbakar  kaya	POUPMPPP
Lbaked  by	LPPPTPPP
Lball  grass	PMOPTPPP
Lbanana  kinako	PUPPLPPP
Lbanana  oat	PMOPTPPP
Lbao with custard	OLUPPPPP
Lbar  #exactg	SPPPSNMP
Lbar  coffee	PNVPLPPP
Lbar  energy	PPPPPPVK
Lbar  lemon	PMVPNPPP
Lbar  peanut	POVPLPPP
Lbarebell  oreo	PPUPLPPP
Lbarli  iced	NOMOVPPP
Lbean  #02	PPPPPTLP
Lbean  rice	POUPLPPP
Lbean , rice	PTLPPPPP
Lbeef  ragu	PPMPTPPP
Lbeef  rice	PLOPVPPP
Lbeef  shank	PPLPUPPP
Lbeef  yolk	OPUPLPPP
Lbeef and mustard	PLPPTPPP
Lbeef or pork	POKPVPPP
Lbeer  battered	PNMPVPPP
Lbeer  figure	IPPPWPPP
Lbelly  buttered	PLVPNPPP
Lberry  energy	PPPPPPLU
Lberry  oat	PVOPJPPP
Lbig  apple	UKPPPPPP
Lbig  cheese	VJPPPPPP
Lbiryani  chicken	PPUPKPPP
Lbiryani  mutton	POWPJPPP
Lbiscuit  base	JPOPWPPP
Lblack and white	OPMPVPPP
Lblueberry  banana	PMOPTPPP
Lboiling  water	SPLOSPPP
Lbought  egg	UKPPPPPP
Lbowl  #exactg	OPPPPSKS
Lbowl  base	UPMPNPPP
Lbowl  chicken	POSPNPPP
Lbowl  rice	POTPMPPP
Lbowl ( #exactg	PPPPPTMP
Lbowl , beef	PPLPTPPP
Lbowl _ \u4ed4\u7fc5	NOOPTPPP
Lbread  #unitslice	PPPPPLTP
Lbread  butter	PVPPJPPP
Lbread , with melted	PMNPVPPP
Lbread , with raisin	PLOPUPPP
Lbreakfast  energy	MPPPPPOT
Lbreast , skinless	PPWPJPPP
Lbreast , skinon	PPJPVPPP
Lbroccoli  rabe	OPNPTPPP
Lbrought  a	LPPPPUOP
Lbuckwheat  noodle	PPGPYPPP
Lbuldak  #02	PPPPUOLP
Lbulgur  ezme	NUOPOPPP
Lbun , large	OPOPVPNP
Lburger  #01	PPPPPLTP
Lburger  no	XPNPKPPP
Lburger with the lot	POLPVPPP
Lburned  energy	WPPPPOPJ
Lburnt  butter	PNOPSPPP
Lburrata  tomato	PTPPMPPP
Lburrito  rice	PNOPTPPP
Lburrito , with bean	PPLPUPPP
Lbutter  energy	PPPPPPJV
Lbutter  flavored	KPPPUPPP
Lbutter  shrimp	PLOPVPPP
Lbutter , tahini	PMOPTPPP
Lby  #w1	TPPPPPMP
Lc  unsweetened	PPSPNPPP
Lcake  #w1	TPPPPPMP
Lcake  black	KPUPOPPP
Lcake  custard	POVPLPPP
Lcarb  #exactg	TPPPPMPP
Lcarne , with rice	PKPPUPPP
Lcarrot , gravy	OOTPNPPP
Lcashew  stirfry	PMPPTPPP
Lchalk and cheese	TOOOOPPP
Lchapati  #02	PPPPPLUP
Lcheddar  tea	PUPPKPPP
Lcheese  added	TPPPLPPP
Lcheese  caper	PVNPLPPP
Lcheese  filled	JPPPVPPP
Lcheese  flavored	KPOPVPPP
Lcheese  slice	PPPPVOKP
Lcheese  strawberry	PJPPVPPP
Lcheese , hard	PPKPVPPP
Lcheese , on wheat	OPKPVPPP
Lcheese on a sub	PPSPMPPP
Lcheeseburger  animal	NPUPNPPP
Lcheeseburger  no	MPTPNPPP
Lcherry  vanilla	OOMPUPPP
Lchicken  #unitcup	PPPPPUKP
Lchicken  #unitpiece	PPPPPKUP
Lchicken  avocado	PIQPVPPP
Lchicken  baked	QUNPLPPP
Lchicken  breast	OOMPVPPP
Lchicken  drumstick	PPMPTPPP
Lchicken  egg	PSQPMPPP
Lchicken  flatbread	PMOPTPPP
Lchicken  lemon	PPUPKPPP
Lchicken  noodle	PPVPKPPP
Lchicken  orzo	PKPPUPPP
Lchicken  rice	PSQPKPPP
Lchicken  roti	PWPPIPPP
Lchicken  skinless	NPPVLPPP
Lchicken  teriyaki	ONOPTPPP
Lchicken  tomato	POMPTPPP
Lchicken  wing	PPLPUPPP
Lchicken , skinless	PPNMUPPP
Lchicken and sweet	PVPPKPPP
Lchili  shrimp	PNMPUPPP
Lchilla  #02	PPPPPMTP
Lchocolate  banana	PPLPUPPP
Lchocolate  sea	PPKPVPPP
Lchow , bean	PMSPPPPP
Lchowder with oyster	PSMPPPPP
Lchutney in a	TPPPPLPP
Lcinnamon  sugar	POKPVPPP
Lclam with basil	POKPVPPP
Lclaw  black	PNVPMPPP
Lcoated , skinless	PPMNUPPP
Lcocoa  orange	PPLPTPPP
Lcoconut  broth	PPMPSPPP
Lcoconut  curry	PPLPUPPP
Lcod on aunitbed	TPPPPLPP
Lcoffee  #w0half	TPOPPONP
Lcoffee  bagel	PTPPLPPP
Lcoffee  cocoa	PPMPTPPP
Lcoffee  milk	PTPPLPPP
Lcoffee with cream	OTNPPPPP
Lcoke and a	VPPPPKPP
Lcold  turkey	XKOOOPPP
Lcooky  crumble	ULMPRPPP
Lcooky  sleigh	MPPPTPPP
Lcooky , lowsugar	PPMPSPPP
Lcooky , with chocolate	PLMPWPPP
Lcorn  salsa	PPIPWPPP
Lcorn on the cob	ONOPUPPP
Lcotta  set	TPPPLPPP
Lcouch  potato	TNNPPPPP
Lcouscous  #exactg	PPPPPQMR
Lcracker , reducedfat	PPLPTPPP
Lcraving  fried	TLPPPPPP
Lcrazy  feta	PPKPUPPP
Lcream  cheese	PLOPUPPP
Lcream  pie	PPMPSPPP
Lcream  tea	PUPPKPPP
Lcream and jam	PTPPLPPP
Lcream and onion	PLKPZPPP
Lcrepe with nutella	PJVPPPPP
Lcrisp  chocolate	PSRPKPPP
Lcrushed  peanut	PPLPTPPP
Lcucumber  tomato	PLOPUPPP
Lculture  cottage	PMOPTPPP
Lcup  vanilla	PPUPKPPP
Lcurry  #exactg	PPPPPTLP
Lcurry  beef	PNJPXPPP
Lcurry  vegetable	PPVPJPPP
Lcurry and fried	RSKPPPPP
Lcurry and rice	PUPPKPPP
Ldaikon  oroshi	POMPTPPP
Ldal  #02	OPPPPVKP
Ldal  bhaat	PTSPIPPP
Ldal  chicken	PWMPLPPP
Ldal and rice	PSPPMPPP
Ldaliya with vegetable	PMTPOPPP
Ldark  green	PNPPTPPP
Lday  #01	TPPPPLPP
Lday  #02	\\PPPPJLP
Lday  #03	TPPPPMPP
Ldaz  green	PMPPTPPP
Ldaz  vanilla	PPJPVPPP
Ldecaf , with nondairy	PMNPTPPP
Ldevil on horseback	MPPPTPPP
Ldidnt  touch	VPPPOLPP
Ldinner  energy	OPPPPSMR
Ldinner with stuffing	PMUPOPPP
Ldog  #w0half	SPPPPRKP
Ldosa  #02	PPPPPKUP
Ldosirak  bulgogi	OOTPMPPP
Ldouble  no	IPWPOPPP
Ldouhua with peanut	PTPPLPPP
Ldrank  #w0half	OPPPPPSN
Ldrink  iced	ONVOMPPP
Ldrumstick , skinon	PPLPUPPP
Ldry  weight	KPPPUPPP
Ldurian  #02	PPPPPLTP
Leating  a	MPPPPSPP
Legg  #01	OPPPPLVP
Legg  #02	QPPPOMSP
Legg  #exactg	PPPPPWJP
Legg  #unitslice	PPPPPTLP
Legg  #w0half	OPPPTQMO
Legg  cheese	PKRPSPPP
Legg  cracked	UPNPMPPP
Legg  custard	PPJPVPPP
Legg  drop	OOPPUNNP
Legg  fried	NLOPXPPP
Legg  gravy	PPJPVPPP
Legg  hot	PUOPLPPP
Legg  rice	PNUPMPPP
Legg  small	PPPPPRKT
Legg  spinach	PJQPUPPP
Legg  thick	OSTPLOPP
Legg  yolk	OPKPWPPP
Legg in #unitbasket	TPPPPNOO
Legg on a	LPPPRRPP
Legg on toast	PKOPVPPP
Lenergy  #exactg	TPPPPLPP
Lenjoyed  a	JPPPPVPP
Lespresso  iced	TMMPSPPP
Less  a	UPPPPKPP
Lextra  #05	KOPPPPPV
Lextra  #w1	IPPPPPXP
Lextra  a	KOPPQSSP
Lextra  butter	LWOPOPPP
Lextra  cheese	OVNNNPPP
Lextra  egg	MZNMNPPP
Lextra  fried	PVMPNPPP
Lextra  hot	ROKPVPPP
Lextra  pav	OUNPNPPP
Lextra  tau	PTNPOPPP
Lfafda  jalebi	PTPPLPPP
Lfage  2%	OPLPUPPP
Lfage  nonfat	NPNPUPPP
Lfan with bamboo	PUKPPPPP
Lfat  added	MPPPUPPP
Lfat  trimmed	NPMPUPPP
Lfever  tree	LPOPUPPP
Lfig  jam	PMNPUPPP
Lfigure  figure	KUPPPPPP
Lfigure  layer	KOOPVPPP
Lfigure  topping	ISUOPPPP
Lfilled with rice	PKQPTPPP
Lfillet  #02	PPPPOJWP
Lfinger , grilled	PPLPTPPP
Lfinish the broth	LPPTPPPP
Lfish  rice	PJPPVPPP
Lfish , papadum	PJVPPPPP
Lfish and chip	SNPPRPPP
Lfit  pouch	PPPPSPMP
Lfluffy  #w2	OVPPPLPP
Lfor  #w1	SPPPPQLP
Lfor  tea	XIPPPPPP
Lfrancomanca  no	LPPPTPPP
Lfrench  vanilla	PPMPTPPP
Lfresh , peeled	OPMPTPPP
Lfried  cauliflower	PMPPSPPP
Lfried  rice	PMNPVPPP
Lfrom  #02	LPPPPVOP
Lfrom  #exactg	OPPPPULP
Lfrom  a	VPPPPMOP
Lfrom  fresh	LPRPRPPP
Lfrozen  #w1	VPPPPPKP
Lfru  raspberry	PMNPUPPP
Lfrugra  #exactg	PPPPPMSP
Lfry  #02	OPPPPLUP
Lfry  energy	PPPPPPLT
Lfull  plate	LPPPORTP
Lgammon  egg	PVNPLPPP
Lgarden  fresh	ULPPPPPP
Lgarlic  rice	PLMPWPPP
Lgive  a	TPPPPLPP
Lglace and rice	PUKPPPPP
Lglenfiddich  #03	MPPPUPNP
Lgnocchi with tomato	PUMPOPPP
Lgo  chocolate	POVPKPPP
Lgood  egg	UMNOPPPP
Lgoreng  mcdonald	LPPPTPPP
Lgousto  chicken	PPKPUPPP
Lgrabbed  a	MPPPPSPP
Lgrape  green	POWPJPPP
Lgrape  jelly	PNLPVPPP
Lgreen  papaya	PPMPTPPP
Lgreen ) , no	MPPPTPPP
Lguava with sour	OUMPOPPP
Lgum  watermelon	PMTPOPPP
Lguo  spicy	KPVPOPPP
Lgyro  pita	PMNPTPPP
Lhad  #01	JPPPPQRS
Lhad  #02	GPPPPPWS
Lhad  #03	JPPPPQUP
Lhad  #w0half	MPPPPOVO
Lhad  #w1	KPPPPPVP
Lhad  #w2	WNPPPKRP
Lhad  #w3	LOPPPQUP
Lhad  aunitbit	FPPPPZPP
Lhad  aunitcup	VPPPPKPP
Lhad  coffee	KUPPPPPP
Lhad  doughnut	VKPPPPPP
Lhad  large	NPPPPOSP
Lhalfsugar  l	NPOPNPUP
Lham  #exactg	PPPPPKUP
Lharissa  chicken	POHPXPPP
Lhave  #w2	LPPPPPTP
Lhazelnut  cream	PPNPRPPP
Lheirloom  tomato	PPMPSPPP
Lhim  a	TPPPPLPP
Lhome the bacon	WLOOPPPP
Lhomemade , with whole	PNMPUPPP
Lhoney  butter	PNOPSPPP
Lhoney  roasted	PMNPUPPP
Lhoney  soy	PMNPUPPP
Lhoneycomb  yoajung	TOPPMPPP
Lhoroyoi  peach	PNTPMPPP
Lhot  chili	VMOOOPPP
Licing on the cake	UNOPNPPP
Lidli  #01	PPPPPKUP
Lidli  #02	PPPPPLTP
Lim on a	TPPPPLPP
Linhaled  a	MPPPPSPP
Linside  scoop	RPPPSMNP
Linto  figure	KPPPUPPP
Linto  hot	LPUPPPPP
Lis  scrambled	VLNPPPPP
Lits  apple	UOLPPPPP
Lits  pastry	SPMPPPPP
Ljagariko  salad	PPXPHPPP
Ljelly  energy	JPQPUPPP
Ljelly on a	OPPPUKPP
Ljerry  strawberry	PPKPUPPP
Ljuice  freshly	TPNPNPPP
Ljuice , 100%	OPVPKPPP
Ljuice , not	IPSPSPPP
Ljump  over	MPPPTPPP
Ljust  #w1	JPPPPOWP
Ljust  a	LPPPPTPP
Lkadhi  rice	PXOPIPPP
Lkale  slaw	PNMPUPPP
Lketchup  rice	PPLPTPPP
Lkhus  khus	NPNPUPPP
Lkielbasa  sauerkraut	PSPPMPPP
Lkimchi  tofu	PMNPUPPP
Lkingsmill  #0/001	NOOPUPOP
Lkoala  march	LPPPTPPP
Lkon  lou	PPMPSPPP
Lkopi  lowsugar	OPJPWPPP
Lkronenbourg  lager	PNNPTPPP
Lkueh  bangkit	MOOPUPPP
Lkueh  dry	PPTPLPPP
Llacroix  key	OPUPLPPP
Llasagna  salad	PUPPKPPP
Llasagna with meat	PPMPTPPP
Llater  a	MPPPPTPP
Llatte  #exactg	TPPPPPLP
Llatte  iced	ONVOOPPP
Llatte  nonfat	NPUPMPPP
Llatte  tall	PPOPNOTP
Llatte , small	MPPPPPUO
Llatte and a	VPPPPKPP
Llean  only	MPPPTPPP
Lleft  #w0a	OPOPPONU
Lleft  #w0three	WPOPPNNN
Lleftover  rice	QLVPNPPP
Lleg  roasted	PPUPKPPP
Llemak  ayam	PUPPKPPP
Llemon  lime	PMLPVPPP
Llemon and herb	PPLPTPPP
Llemongrass  beef	PPJPVPPP
Llemongrass  tofu	PPKPUPPP
Llentil and sweet	PLPPTPPP
Lless  lowsugar	PPJPVPPP
Llettuce  cheese	PQRPLPPP
Llettuce  mayonnaise	PPRPNPPP
Llettuce  tomato	PPSPMPPP
Llevel  #02	RPOPWOJO
Llike  #03	IPPPPSRR
Llike  #04	KPPPPPVP
Llike  #w3	LPPPPRTP
Llike  #w4	KPPPPSRP
Llike  a	[PPPPCRP
Llike  pea	TNNPPPPP
Llime  rice	PPJPVPPP
Llog  a	KPPPPUPP
Llorraine  slice	PPPPLOUP
Llowfat ( 1%	OPMPTPPP
Llowsugar  iced	POSRMPPP
Llox  cream	PUOPLPPP
Llox  spread	JPPPVPPP
Llunch  box	UOPPMPPP
Llunch  chicken	OTOPOPPP
Llunch  energy	NOPPPPOT
Lluwei  broccoli	POTPLPPP
Lmac and cheese	PMPPTPPP
Lmackerel  #w0half	OPLPPVOP
Lmackerel on toast	PUOPLPPP
Lmagnum  double	POLPUPPP
Lmango  salsa	PMOPTPPP
Lmaple and brown	PNMPUPPP
Lmarrickville  pork	TPLPPPPP
Lmartini  #02	UPPPOPLP
Lmasala  potato	PPJPVPPP
Lmata  rice	PNMPVPPP
Lmate  cheese	PPVPJPPP
Lmayam with orange	PTLPPPPP
Lmayonnaise  jacket	PMPPTPPP
Lmayonnaise on a	LPPPOUPP
Lme  #02	JPPPPVPP
Lmeat  only	LPOPUPPP
Lmeatball  #02	PPPPPMTP
Lmeatball  hot	OPLPUPPP
Lmeatball  marinara	PLRPSPPP
Lmeatloaf madewith beef	PPLPTPPP
Lmee  dry	PPVPJPPP
Lmelt on rye	POWPKPPP
Lmeringue  cream	PPUPKPPP
Lmian  soup	PPUPKPPP
Lmian with egg	PNRPPPPP
Lmilk  #exactml	PPPPOJYO
Lmilk  hot	MPUPNPPP
Lmilk  sugar	PSRPJPPP
Lmilk ( 2%	OONPTPPP
Lmilk , reducedfat	PPVPJPPP
Lmilk , unsweetened	PPUPKPPP
Lmilk , whole	MPQPSPOP
Lmilk and a	MOPPPTPP
Lmilo with milk	PULPPPPP
Lmince and potato	PUPPKPPP
Lminced  pork	PPNPRPPP
Lmint  mayonnaise	PPJPVPPP
Lminus the crust	LPPUPPPP
Lmom  is	MPPPSPPP
Lmoong  bean	POIPXPPP
Lmorning  tea	VJPPPPPP
Lmushroom  #exactg	PPPPPQIV
Lmushroom  spinach	PMPPSPPP
Lmustard  green	POKPWPPP
Lmy  bread	ULOPPPPP
Lmy  breakfast	UKPPPPPP
Lmy  coffee	MTPPPPPP
Lmy  iced	NUNPPPPP
Lmy  mom	LPPPTPPP
Lmy  tea	HXPPPPPP
Lnatural  almond	PPLPTPPP
Lneep  potato	PTPPLPPP
Lnigiri  #02	PPPPPLUP
Lno  #01	QPPOWMLP
Lno  #02	SPPOVLLP
Lno  added	KPORTPPP
Lno  bread	LPPTPPPP
Lno  butter	KOPTRPPP
Lno  chili	MOPTPPPP
Lno  drink	UPPMNPPP
Lno  potato	WOPKOPPP
Lno  rice	RONSOPPP
Lno  shell	KPPUPPPP
Lno  topping	KPPUPPPP
Lno . #01	RPPPTLOP
Lno _ \u5976	NPPSPPPP
Lno _ \u9999	LPPTPPPP
Lnonfat ( nonfat	POMPUPPP
Lnoodle  #w0half	PPPPPMTP
Lnoodle  broth	PNVPLPPP
Lnoodle  clear	OOTPNPPP
Lnoodle  dry	LNWPOPPP
Lnoodle  salad	PKNPVPPP
Lnoodle with cheese	PMPPSPPP
Lnoodle with egg	PUKPPPPP
Lnoodle with frozen	PULPOPPP
Lnoodle with milk	PKUPPPPP
Lnot  a	PPPPSMPP
Lnot so fried	PLPPUPPP
Lnugget  #03	MPPPOPTP
Lo  unsweetened	MOLPWPPP
Loat  #exactg	UPPPPQJP
Loat  #unitcup	PPPPPLUP
Loat  soaked	VPLPNPPP
Loat and honey	PKPPUPPP
Loat with water	PMUPOPPP
Loatmeal  cup	PPPPUPLP
Loatmeal  pot	PPPPUMNP
Loatmeal with hot	PLUPOPPP
Loaxaca  cheese	PPJPVPPP
Loff  a	UPPPPKPP
Loff  energy	UPPPPPPK
Lold  rice	PPLPTPPP
Lolive  salad	PPLPTPPP
Lomelette  ham	PUMPOPPP
Lomelette , with cheese	PMNPUPPP
Lone  energy	PPPPVOLP
Lonion  cream	PLPPTPPP
Lonly  a	LPPPPTPP
Lopened  aunitcan	SPPPPMPP
Lorange  peel	MPOPTPPP
Lorange  sugar	PMNPVPPP
Lother  #w0half	UPPPRPKN
Lover  a	IPPPPWPP
Lover  milk	NNUOPPPP
Lover  quinoa	PULPPPPP
Lover  rice	JSUNPPPP
Loyster  cracker	PLPPTPPP
Lp  #unitcup	TPPPPLPP
Lpapaya  sambar	PMPPTPPP
Lparmesan  dressing	PPTPLPPP
Lpast  #w2	SPPPPPMP
Lpasta in a	TPPPPLPP
Lpasta with cherry	PTLPPPPP
Lpastrami on rye	OMNPWPPP
Lpea  curry	PQJPVPPP
Lpeach  sparkling	PLPPUPPP
Lpeach  vibe	NPOPTPPP
Lpeach and cream	RSOPMPPP
Lpeach in juice	PNUPMPPP
Lpeanut  butter	RMMPTPPP
Lpepero  almond	PPTPLPPP
Lpepper with rice	PKVPPPPP
Lpesto  #exactg	PPPPPPMS
Lpie with carrot	PSMPPPPP
Lpig in blanket	MONPWPPP
Lpigeon  pea	OPMPTPPP
Lpilgrim  nduja	PNMPUPPP
Lpiping  hot	UMPPOPPP
Lpizza  chicken	POUPLPPP
Lpizza with extra	KPOPWPPP
Lpizza with garlic	PULPOPPP
Lpizza with olive	PMTPPPPP
Lpizza with pepperoni	PPLPTPPP
Lpoh  egg	PNLPVPPP
Lpok  dry	PPWPIPPP
Lpork  cutlet	OPIPXPPP
Lpork  noodle	POVPKPPP
Lpork  pate	PPTPLPPP
Lpork  sauce	PPKPUPPP
Lpot with sesame	PULPPPPP
Lpotato  chicken	PSKPRPPP
Lpotato  gravy	PPKPUPPP
Lpotato , fresh	OPLPUPPP
Lpotato , from	NPNPTPPP
Lpotato with cheese	PLOPUPPP
Lpotato with tuna	PXLPNPPP
Lpotpy with a	VPPPPKPP
Lpre  cooked	OPNPTPPP
Lprepared  a	KPPPPUPP
Lprotein  #exactg	UPPPWJKO
Lprotein  chicken	PPVPJPPP
Lpuffed  rice	PPKPUPPP
Lpumpkin  feta	PKPPUPPP
Lpupusa with curtido	MUOPPPPP
Lquartersugar  iced	OOTQLPPP
Lquesadilla , cut	VPJPPPPP
Lquinoa  cooked	NPTPOPPP
Lr - #01	PPPPULOP
Lramen with ajitama	PLTPPPPP
Lramyeon with egg	PTLPPPPP
Lratatouille of zucchini	PPTPLPPP
Lraw  weight	VPPPKPPP
Lready  salted	OPMPVPPP
Lready  to	KPPPUPPP
Lreese  big	PPPPVPKP
Lrib  rice	PLPPUPPP
Lrice  #02	PPPPPVKP
Lrice  #05	MOPPPPUP
Lrice  #exactg	SPPPPLMS
Lrice  #unitbowl	PPPPPJZM
Lrice  #w0half	NPVPPLTM
Lrice  box	OPPPTPMP
Lrice  brown	NKWPPPPP
Lrice  cake	OMPPUPPP
Lrice  chicken	PQVPIPPP
Lrice  drumstick	ONVPMPPP
Lrice  kimchi	PTNPNPPP
Lrice  milk	PKLPYPPP
Lrice  noodle	ONGP\\PPP
Lrice  omelette	PVPPJPPP
Lrice  salad	PKPPUPPP
Lrice  sausage	PNKPXPPP
Lrice  skinless	LONXOPPP
Lrice  small	PPOPONWO
Lrice  soup	OLVPOPPP
Lrice  uncooked	MPSPPPPP
Lrice  wine	POLPUPPP
Lrice , cooked	PPUPLPPP
Lrice , long	MPMPVPPP
Lrice , short	MPNPUPPP
Lrice , with pea	PMPPSPPP
Lrice and pea	PLNPWPPP
Lrice with chicken	POSPNPPP
Lrice with fried	PTMPOPPP
Lrice with ginger	PVKPOPPP
Lrice with raisin	PLOPUPPP
Lrice with white	PMUPNPPP
Lrojak with youtiao	PLTPPPPP
Lroll  cabbage	PJOPWPPP
Lroll  up	JPPPVPPP
Lroll , hotdog	PMNPUPPP
Lroll with barbecue	PMTPPPPP
Lroll with peanut	PSMPPPPP
Lrooibo  tea	PMPPTPPP
Lroom  temperature	LPPPTPPP
Lroot  beer	ONMPVPPP
Lrose  syrup	PPKPUPPP
Lroyale , cassi	OOSPNPPP
Lrum and diet	PMPPTPPP
Lrum and raisin	PNMPUPPP
Lsalad  #01	SPPPPTJP
Lsalad  #exactg	PPPPPSNO
Lsalad  chicken	PTLPOPPP
Lsalad ( #exactg	PPPPPSMP
Lsalad , madewith light	POKPWPPP
Lsalad , no	LPPPTPPP
Lsalad madewith mayonnaise	PPUPKPPP
Lsalad with a	VPPPPKPP
Lsalad with cheese	PPKPVPPP
Lsalad with chicken	POUPKPPP
Lsalad with crab	PPKPUPPP
Lsalad with grilled	POSPOPPP
Lsalad with vinaigrette	OVLPOPPP
Lsalmon  avocado	PNNPUPPP
Lsalmon  cucumber	PKPPUPPP
Lsalmon  potato	PTOPMPPP
Lsalmon  teriyaki	OOMPUPPP
Lsalmon and cream	PMPPSPPP
Lsalmon and vegetable	PVPPJPPP
Lsalsa  rioja	PLNPVPPP
Lsandwich  grilled	PKVPOPPP
Lsandwich  meal	LPPPTPPP
Lsandwich , american	PPMPSPPP
Lsandwich on biscuit	NOOPUPPP
Lsandwich on wheat	NPOPTPPP
Lsardine on toast	OLPPUPPP
Lsauce  #unitslice	PPPPPSJS
Lsausage  #02	PPPPNMUP
Lseafood  boil	LPPPTPPP
Lseat  #unitcup	VPPPPMMP
Lset  a	OPPPVKPP
Lset  meal	KPPPUPPP
Lset  rice	PNUPNPPP
Lset with rice	PMTPPPPP
Lshandy , #w0half	UPPPPMOP
Lshandy of lager	PPTPLPPP
Lshaobing with egg	PTNPNPPP
Lshrimp  paste	OPNPTPPP
Lsiakap  #w2	OPPPUONP
Lside  up	KPPPUPPP
Lsince  sliced	UONPPPPP
Lsingle  scoop	JPPPOQWP
Lsixinch with cheese	PLUPPPPP
Lsized  piece	MPPPPTPP
Lskin , with cheese	PNNPTPPP
Lsliced  bread	VNPPMPPP
Lslurped  a	MPPPPSPP
Lsmall  bowl	NOOPNRSQ
Lsmall  plate	NPPPNOPU
Lsmoothy , with whole	OPMPVOPP
Lsnack  #01	UPPPPKPP
Lsnack  #02	UPPPPLOP
Lsoda  sweet	OPTPNPPP
Lsoda  water	PNMPUPPP
Lsome  grape	MTOPPPPP
Lsorry  #02	KPPPPPUP
Lsotteok  skewer	SPPPMPPP
Lsoup  steamed	PUKPPPPP
Lsoup with ham	PNUPMPPP
Lsour  grape	VJPPPPPP
Lsour  pork	OPLPUPPP
Lspice  level	PPMPUOOP
Lspritzer of white	POTPMPPP
Lsquash  diluted	UPOPLPPP
Lsquash  roasted	UPNPNPPP
Lstall  #04	UPPPPPLP
Lstew with potato	PMUPNPPP
Lstirfry  vegetable	PNLPVPPP
Lstole  #02	KPPPPUPP
Lstole  #03	LPPPPTPP
Lstrawberry  jam	POMPUPPP
Lstrawberry  lemon	PMLPVPPP
Lstuffing , baked	OPKPVPPP
Lsub  sixinch	PPOPMOUP
Lsubstitute , scrambled	PPLPTPPP
Lsubway  sixinch	PPPPUOLP
Lsuch  a	WPPPPIPP
Lsuey , no	LPPPTPPP
Lsugarfree  hot	OPVPKPPP
Lsunny  side	MPPPTPPP
Lsuper  bowl	UPPPNNOO
Lsurf and turf	MPPPTPPP
Lsushi  king	MPOPTPPP
Lsushi , topped	KPPPUPPP
Lsweet  sour	OOMPVPPP
Lsweet and salt	PPMPSPPP
Lsweet and salty	OOMPVPPP
Lsweetened with light	ONNPUPPP
Lsweetened with sugar	PPLPTPPP
Lsyrup  soaked	TLPPPPPP
Lt  #02	PPPPULOP
Ltable  #03	UPPPPLOP
Ltaco  no	MPPPSPPP
Ltaco  skillet	NPMPUPPP
Ltake  #03	OPPPUPLP
Ltaro  icecream	PPKPUPPP
Ltea  #02	QPPPSQKP
Ltea  #04	MPUPOPOP
Ltea  m	SPOPNPPP
Ltea  nonfat	MPUPNPPP
Ltea  sugarfree	OOTPNPPP
Ltea with milk	NVLPRPPP
Ltelur  #w0half	PPPPUNMP
Ltelur  masin	PONPTPPP
Ltexa  barbecue	OPLPUPPP
Lthat  #w1	UPPPPNMP
Lthick  white	PPLPUPPP
Lthigh , coated	OPMPUPPP
Lthose  #w2	UPPPPNMP
Ltinda  moong	PTOPMPPP
Lto  dip	TPOPNPPP
Ltoast with berry	PSNPPPPP
Ltoasted  white	OPMPUPPP
Ltoasted with butter	PTMPPPPP
Ltofu  rice	PVNPLPPP
Ltofu  stirfry	SSPPJPPP
Ltofu , dried	PPLPUPPP
Ltofu _ \u82b1	MOPPUPPP
Ltokyo  lobster	PMNPVPPP
Ltomato  mayonnaise	PPVPKPPP
Ltomato , cooked	PPJPVPPP
Ltomato and egg	PLPPTPPP
Ltook  #w1	KPPPPPUP
Ltopped with mango	PTLPPPPP
Ltortilla  #exactg	PPPPPVKP
Ltsukemen  regular	OPOPNPTP
Ltuna  rice	PTRPJPPP
Lufit  #exactg	OPPPUPMP
Luh  a	JPPPPWPP
Lum  a	MPPPPSPP
Lumaibo  corn	PMUPNPPP
Lupma with pea	PMSPPPPP
Luttapam  sambar	PSOPMPPP
Lvada  #02	NPPPPMUP
Lvegetable  frittata	PNPPRPPP
Lvegetable  rice	PLOPTPPP
Lvegetable ( carrot	PPLPUPPP
Lvegetable , gravy	OMPPTPPP
Lvegetable , soy	PMPPTPPP
Lvegetarian , with tomato	PNMPUPPP
Lvermicelli  rice	PPKPUPPP
Lvide  chicken	PPLPTPPP
Lwaffle  peanut	PWNPLPPP
Lwalker  salt	PPVPJPPP
Lwas  #02	KPPPPSSP
Lwas  aunitbit	UPPPPKPP
Lwas  chicken	KTRPPPPP
Lwas  soup	KUPPPPPP
Lwasabi  pea	PIPPWPPP
Lwater  chestnut	PPKPVPPP
Lwater  cracker	PLPPTPPP
Lwell  #w0half	MPPPPPTO
Lwendy  small	OPPPTONP
Lwere  browny	PPPPPPPP
Lwheat  #02	PPPPPKUP
Lwheat with all	LPUPOPPP
Lwhopper  jr	NOOPTPPP
Lwingstop  #03	NPPPNOUP
Lyakult  #05	LOPPXPNP
Lyogurt  #02	PPPPPUKP
Lyogurt  #exactg	PPPPPKVO
Lyogurt  #unittablespoon	PPPPPKUP
Lyogurt  banana	PVLPNPPP
Lyogurt  covered	LOPPVPPP
Lyogurt  granola	PTPPLPPP
Lyogurt  mango	PKVPOPPP
Lyogurt , vanilla	PQTPLPPP
Lytf  dry	PPUPKPPP
Lzi , rice	PMSPOPPP
Lzosui with egg	PLUPPPPP
L\u4e4c\u9f99\u5976\u8336  #w2	PPTPONPP
L\u53c9\u70e7\u996d  #w0half	PPUPPLOP
L\u5510\u626c\u3052\u5b9a\u98df  #w0half	OPUPPMPP
L\u6392\u9aa8\u4fbf\u5f53  rice	PKVPOPPP
L\u8981  rice	NMPUPPPP
L\u9178\u5976\u7897  greek	POUPLPPP
L\u91cc  noodle	UOMOPPPP
L\u98df\u5497  item	KPPPPUPP
L\u9ec4\u7116\u9e21\u7c73\u996d  rice	PNUPNPPP
M#0.02  banana	MNPPPTPP
M#0.02  star	WMPPMOPP
M#0/001/4  avocado	POPPPTOP
M#0/003/4  full	OTSPPMNP
M#01  at	UPPPPLPP
M#01  banana	MPPPPSQP
M#01  boiled	PPPPPTLP
M#01  cob	PPPPPKUP
M#01  donne	LPPPPLXP
M#01  go	OPPPPULP
M#01  kaki	MPPPPTOP
M#01  madeleine	LPPPPTPP
M#01  nest	OPPPPLUP
M#01  olive	PPPPPLUP
M#01  patty	PPPPPLTP
M#01  roll	OPPPPGXR
M#01  roti	PPPPPTLP
M#01  st	[PPPPFPP
M#01  tortilla	PPPPPUKP
M#01 . apple	RPPPPNPP
M#01 / #02	LOPPPVOP
M#01 : figure	UPPPPOLP
M#01 in the morning	UPPPPNLP
M#02  #w2	OOPPPRPP
M#02  after	LPPPPUOP
M#02  bacon	PPPPPTLP
M#02  baked	NPPPPSNP
M#02  banana	TPPPPKRP
M#02  boiled	NOPPPUNP
M#02  chapati	OPPPPXJP
M#02  cheese	PWPPPJPP
M#02  chutney	PPPPPMTP
M#02  course	TPPPPLPP
M#02  crab	PPPPPTLP
M#02  egg	LXOPOPMP
M#02  euro	WPPPPKNP
M#02  figure	MPPPOPTP
M#02  for	YPPPOLMP
M#02  fried	OPPPPWLP
M#02  good	JPPPPVPP
M#02  hrs	YPPPPKNP
M#02  ingredient	PXPPPHPP
M#02  kueh	PPPPPVKP
M#02  mango	SPPPPLQP
M#02  nd	[PPPPGOP
M#02  nos	PPPPPMTP
M#02  nut	SPPPTKOP
M#02  p	TPPPPLPP
M#02  pav	PPPPPVKP
M#02  pine	PUPPPKPP
M#02  point	UPPPPKPP
M#02  puri	PPPPPTMP
M#02  rasher	PPPPPKUP
M#02  roll	PPPPPIWP
M#02  roti	OPPPOWJP
M#02  rotli	PPPPOULP
M#02  salmon	NPPPOUNP
M#02  sausage	MPPPPWLP
M#02  seed	PPPPPLTP
M#02  spicy	PPPPVRHP
M#02  star	UPPPPOLP
M#02  stop	VPPPPNLP
M#02  sweet	PPPPPLUP
M#02  teh	PPPPPMSP
M#02  th	VPPPPKPP
M#02  tuna	LPPPPTPP
M#02  ula	KPPPOSSP
M#02  walnut	OPPPPVKP
M#02  white	KPPPPVOP
M#02 ^ ^	POOOOLTS
M#02 of his	LPPPPTPP
M#02 of them	MPPPPOSP
M#02size ^ ^	OPPPONUP
M#03  almond	NPPPPTOP
M#03  dpo	VPPPOMNP
M#03  for	PPPPPNRP
M#03  gum	PWPPPIPP
M#03  gyoza	LPPPPWNP
M#03  hrs	VPPPPOKP
M#03  ish	UPPPPLPP
M#03  kuai	UPPPPNMP
M#03  popcorn	TPPPPLPP
M#03  risotto	SPPPPLRP
M#03  shrimp	LPPPPUOP
M#03  th	URPPPJPP
M#03 : #03	TOPPONPP
M#03 : #04	WOPPOLOP
M#03 of his	LPPPPTPP
M#03 of us	TPPPPLPP
M#04  almond	MNPPPUPP
M#04  bean	OUPPPLPP
M#04  buck	VOOPOONP
M#04  cha	KTPPSOOP
M#04  crayfish	MOPPPTPP
M#04  degree	UNPPPNPP
M#04  grain	LVPPPMPP
M#04  h	VOPPPLOP
M#04  pistachio	MOPPPTPP
M#04  sugar	MPUPOPOP
M#04  tea	MWPPPLPP
M#04 : #0000	TOPPPNOP
M#05  degree	JUUPNOOO
M#05  ish	KNPPOOSU
M#05  kcl	IPPPPPST
M#05  won	WPNOOPOO
M#exactg  avocado	PPPPPULP
M#exactg  berry	PPPPPUKP
M#exactg  cheddar	OPPPPULP
M#exactg  cheese	PPPPPSMP
M#exactg  chicken	OPPPOUMP
M#exactg  cooked	MPPPPKWR
M#exactg  down	VPPPPLNP
M#exactg  drained	OPPPPMUO
M#exactg  dry	MPPPOLYO
M#exactg  each	OPPPPJZM
M#exactg  egg	PPPPPLUP
M#exactg  fibre	UPPPPNNP
M#exactg  frozen	PPPPPUKP
M#exactg  milk	PPPPOMUP
M#exactg  no	SPPPPMOR
M#exactg  oat	PPPPPXJP
M#exactg  onion	PPPPPLTP
M#exactg  paneer	PPPPPULO
M#exactg  pork	PPPPPNSP
M#exactg  protein	\\PPPVHGP
M#exactg  raw	MPPPPNVO
M#exactg  rice	PPPPPULP
M#exactg  serving	KPPPPUPP
M#exactg  sugar	ZPPPQILP
M#exactg  tomato	PPPPPMSP
M#exactg ^ ^	NOOOPKSV
M#exactml  milk	PPOPPWJP
M#exactml , #02	PPPPPMUO
M#exactml ^ ^	LPPPQOUP
M#exactoz ^ ^	OPPPOOVN
M#unitbite ^ ^	WPPPPOKO
M#unitbowl  rice	PPPPPYHP
M#unitbowl ^ ^	QPPPPPJW
M#unitcup  rice	POPPPXIP
M#unitcup  sea	PXPPPHPP
M#unitcup ^ ^	ROOPPORO
M#unitfinger  combo	POPPTPMP
M#unitglass  buttermilk	PPPPPSMP
M#unititem  corn	PPPPPTLP
M#unititem ^ ^	MPPPPPWM
M#unititem _ \u4eba	VPPPPPJP
M#unitplate ^ ^	OPPPPPNT
M#unitpot ^ ^	SPPPPPLR
M#unitserving ^ ^	OPPPPOVM
M#unitshot  espresso	PPLPPUPP
M#unitshot  extra	PPTPPPLP
M#unitshot  iced	PTSPPLMP
M#unitslice  rice	PPPPPJVP
M#unitsquare ^ ^	PPPPPOTM
M#unittablespoon  chia	PPPPPULP
M#unittablespoon ^ ^	OPPPPLWO
M#unitteaspoon ^ ^	OOPPPLWO
M#unittin of bean	PPPPPTMP
M#w0half  avocado	NONPO[LO
M#w0half  bagel	NPPPPTOP
M#w0half  banana	NPOPPYLO
M#w0half  coffee	VPPPPLOP
M#w0half  cucumber	PPPPPKUP
M#w0half  egg	NPMPPWOP
M#w0half  lager	UPPPPMOP
M#w0half  later	UPPPPPLO
M#w0half  lemonade	VPOPPLPP
M#w0half  masak	PPPPUNMP
M#w0half  milk	UPOPPLPP
M#w0half  moon	OSPPTLOO
M#w0half  noodle	VPOPPLOP
M#w0half  now	NPPPPOUN
M#w0half  price	VPOPPPKP
M#w0half  rice	KP[POQJO
M#w0half  strength	OVSPPJNP
M#w0half  time	VPPPPLOP
M#w0half  were	UPPPPNNP
M#w0half ^ ^	POOPQNRQ
M#w0half and a	OPPPOOTO
M#w0half of extra	OPPPPTMP
M#w0shared ^ ^	OPPPPPLV
M#w1  at	MPPPPPTP
M#w1  bad	SPPPPONP
M#w1  banana	MPPPPSPP
M#w1  egg	OOPPPSOP
M#w1  energy	LPPPTMRP
M#w1  more	MOPPORSP
M#w2  at	NOPPOPTP
M#w2  cheese	PXPPPJPP
M#w2  colour	OWPPPJPP
M#w2  delicacy	PSPPPNPP
M#w2  egg	MUNPOSNP
M#w2  energy	MNPPPMPY
M#w2  fresh	OXPPPJPP
M#w2  god	PTPPPMPP
M#w2  milk	PXPPOJOP
M#w2  more	PPPPPLUP
M#w2  pea	YPPPPHPP
M#w2  rassa	OPPPUONP
M#w2  season	PPPPSNOP
M#w2 , no	TPPPPOMP
M#w2 ^ ^	QOOPNNTR
M#w2 _ \u5206	PPWPMNOP
M#w3  #w4	YOPPNLOP
M#w3  past	UOPPONOP
M#w3  saltine	MPPPOVOP
M#w3  vegetable	OTPPRLOP
M#w3  wholemeal	MPPPPUOP
M#w4  tortilla	OOOPOVOO
M100%  orange	MSPPPPPP
M196  double	PLNTSPPP
M2%  #exactg	OPLPUPPP
M5  star	VKOPPPPP
M50%  ice	POSPNPPP
Ma  alien	KPPPUPPP
Ma  babybel	KPPPPUPP
Ma  banana	LPPPPUPP
Ma  big	TPPPPLPP
Ma  boiled	MPPPNVOP
Ma  burrito	SPPPPMPP
Ma  burst	TPPPPLPP
Ma  cafe	JPPPOWPP
Ma  cappuccino	KPPPPUOP
Ma  chocolate	TPPPPMPP
Ma  cinnamon	RPPPPNPP
Ma  clementine	JPPPPVPP
Ma  client	SPPPPNPP
Ma  cortado	LPPPPUPP
Ma  crisp	KPPPPUPP
Ma  decadent	JPPPPVPP
Ma  deep	KPPPPUPP
Ma  digestive	LPPPPUOP
Ma  double	MPPPPPPT
Ma  egg	LOPPOWPP
Ma  episode	VPPPOKPP
Ma  everything	KPPPVOPP
Ma  fluffy	KPPPPUPP
Ma  frappuccino	TPPPPLPP
Ma  fried	NPPPPSPP
Ma  grain	VPPPPJPP
Ma  hearty	NPPPPRPP
Ma  jam	WPPPPJPP
Ma  juicy	LPPPPUPP
Ma  kaiser	NPPPMUPP
Ma  kitkat	LPPPPTPP
Ma  lazy	RPPPPOPP
Ma  light	WPPPPIPP
Ma  lindor	MPPPPTOP
Ma  lot	SPPPPJSP
Ma  margarita	LPPPPUPP
Ma  mini	MPPPPUNP
Ma  nature	KPPPPUPP
Ma  normal	LPPPPPTP
Ma  olive	SPPPPMPP
Ma  orange	IPPPPXOP
Ma  palm	KPPPPVPP
Ma  panini	VPPPPJPP
Ma  parking	TPPPPLPP
Ma  pita	KPPPPUPP
Ma  podcast	UPPPPLPP
Ma  poke	TPPPPLPP
Ma  raspberry	WPPPPJPP
Ma  real	UPPPOLPP
Ma  samosa	KPPPPUPP
Ma  satsuma	LPPPPTPP
Ma  scone	LPPPPTPP
Ma  second	JPPPPRTP
Ma  single	GPPPPYPP
Ma  sizzling	KPPPPUPP
Ma  skillet	MPPPPSPP
Ma  slider	LPPPPTPP
Ma  smallish	KPPPPNWP
Ma  smoked	UPPPPKPP
Ma  snack	UPPPPKPP
Ma  steaming	LPPPPUPP
Ma  stroopwafel	LPPPPUPP
Ma  succulent	LPPPPTPP
Ma  ting	LPPPPUPP
Ma  tortilla	KPPPSRPP
Ma  total	UPPPPMOP
Ma  towering	JPPPPWPP
Ma  traffic	RPPPPNPP
Ma  trifle	[PPPPEPP
Ma  turkey	UPPPPLOP
Ma  wafer	KPPPPVPP
Ma  walk	SPPPPMPP
Ma  warm	IPPPPWPP
Ma  wholemeal	TPPPPMPP
Ma  wine	TPPPPLPP
Ma  yogurt	IPPPPXPP
Ma ^ ^	NPPPRNSP
Madded  butter	MNOPWPPP
Madded  fat	HPOUSPPP
Magedashi  tofu	PTLPPPPP
Mair  fryer	MTPPOPPP
Mair  suam	LTPPOPPP
Malcohol  free	NSOPPPPP
Mall  butter	JSSPPPPP
Mall the trimming	LPVPNPPP
Malmond  #unitbox	PPTPLPPP
Malmond  apricot	PPLPTPPP
Maloe  vera	PTLPPPPP
Mambra ^ ^	OOTPNPPP
Mamericano ^ ^	NUNPOPPP
Mamul  butter	MTPPOPPP
Manchovy ^ ^	NOPTOPPP
Mangel  food	JVPPPPPP
Manimal  style	MQTPNPPP
Mapple ^ ^	OSMPQPPP
Mapple and orange	WMMPPPPP
Mapricot  jam	PVKPOPPP
Masize  #w1	SPOPPIUP
Masparagus ^ ^	PRPPNPPP
Mat  room	JPVPPPPP
Maunitbit of a	UPPPPLOP
Maunitcan of worm	SPPPPMPP
Maunitcup ^ ^	MPPPPPTP
Maunitpiece of cake	YPPPPHOP
Maunitpinch of salt	VPPPPJPP
Maunitside of broccoli	VPPPPJPP
Maunitside of kimchi	KPPPPUPP
Maunitslice of heaven	WPPPPJPP
Maunitspoon ^ ^	WOPPPKOP
Maunitstick ^ ^	TPPPPPNO
Mavocado  rice	PJQPUPPP
Mavocado  salad	PIPPWPPP
Mavocado  toast	OVNPNPPP
Mavocado ^ ^	ORRPNPPP
Mavocado on #unitslice	PMSPPPPP
Mayam  percik	PVMPMPPP
Mayam ^ ^	PNNPTPPP
Mb  #02	WNOPLPPP
Mbacon  cheese	PLPPTPPP
Mbacon  egg	VJPPPPPP
Mbacon  roll	TKOPRPPP
Mbagged  salad	LWOPOPPP
Mbake  off	SMPPPPPP
Mbaked  #04	TLPPPPPP
Mbaked  egg	KTOPRPPP
Mbaked  sweet	LWOPNPPP
Mbaked ^ ^	UOLPPPPP
Mbakery ^ ^	TPMPPPPP
Mbakewell  tart	POUPLPPP
Mbaklava and i	LTPPPPPP
Mbaladi  bread	LUPPOPPP
Mbamboo ^ ^	OPVPKPPP
Mbanana  after	KWOPPPPP
Mbanana  leaf	WMLPPPPP
Mbanana  toast	PLOPUPPP
Mbanana and #02	PLTPPPPP
Mbangkit ^ ^	MOOPUPPP
Mbar ^ ^	RPPPUPJP
Mbarista ^ ^	MPTPPPPP
Mbase  freekeh	TPNPNPPP
Mbasil ^ ^	ONUPOPPP
Mbatata  vada	PKUPPPPP
Mbatch  cooked	VNOPLPPP
Mbath ^ ^	UONPNPPP
Mbatter ^ ^	UNNPOPPP
Mbattered ^ ^	OPVPKPPP
Mbean  #exactg	PTPPLPPP
Mbean  counter	TLPPPPPP
Mbean  curry	PLSPQPPP
Mbean , cheese	PPLPTPPP
Mbechamel ^ ^	POTPMPPP
Mbed ^ ^	WOOPOPMO
Mbeef  brisket	PNNPTPPP
Mbeef  vermicelli	PVMPMPPP
Mbeef  \u867e\u6ed1	PPTPLPPP
Mbeef , #exactg	PQKPTPPP
Mbeef , and vegetable	PPLPUPPP
Mbeef ^ ^	SOKPRPPP
Mbeef or pork	PNLPVPPP
Mbeef with my	UKPPPPPP
Mbeefy  figure	LTPPQPPP
Mbeen  #exactg	MOOPTPPP
Mbegedil ^ ^	PTOPMPPP
Mbfast  egg	TLPPPPPP
Mbhaat ^ ^	PSRPKPPP
Mbig  apple	WPNPPKOP
Mbig  bowl	JOOPNTTR
Mbig  cheese	XOPPPKOP
Mbig  cup	OPPPTPNP
Mbig  plate	KPPPPPUP
Mbill  ricotta	MTPPPPPP
Mbiscuit  brew	POMPUPPP
Mbiscuit ^ ^	UMKOTPPP
Mbit of a	TPPPPMPP
Mbit of salad	MPPPNUPP
Mblack  cherry	PMUPNPPP
Mblack  sesame	OLVPOPPP
Mblanched ^ ^	NPUPLPPP
Mblanket ^ ^	POOPSPPP
Mblood  orange	PLSPRPPP
Mblueberry  #exactg	PNUPMPPP
Mblueberry ^ ^	PNTPOPPP
Mboiled  #exactg	OOUPMPPP
Mboiled  figure	TPMPPPPP
Mboiled ^ ^	NOTPOPPP
Mboiled a \u83dc	PULPPPPP
Mbone ^ ^	MOPTPPPP
Mboston  cream	PMVPMPPP
Mbowl ^ ^	NONOOOST
Mbowl _ \u4ed4\u7fc5	PUPPPKPP
Mbraised  duck	PMTPPPPP
Mbread  boat	MMVPPPPP
Mbread  for	OSMPQPPP
Mbread  roll	OXOPJPPP
Mbread and a	PKUPPPPP
Mbread and butter	TNNPOPPP
Mbreaded  cutlet	OOUPMPPP
Mbreakfast  muffin	HVPPRPPP
Mbreast  meat	NOVPMPPP
Mbrine ^ ^	OPMPTPPP
Mbrioch ^ ^	PLQPTPPP
Mbroccoli  stirfry	PKPPVPPP
Mbroken  into	LOWPPPPP
Mbrowny  for	UKPPPPPP
Mbrowny  point	WLOPOPPP
Mbrowny  was	MSPPPPPP
Mbry and cranberry	NOSPPPPP
Mbuckwheat  noodle	NMVPNPPP
Mbulgogi ^ ^	POVPKPPP
Mbun ^ ^	OLTPSPPP
Mbun in the oven	WLOOOPPP
Mburnt  #05	SNPPPPPP
Mbutter or margarine	PLPPUPPP
Mbuttered  popcorn	OLVPNPPP
Mbuttered  toast	MVNPNPPP
Mbuttered ^ ^	MZJPOPPP
Mbuttermilk ^ ^	NUQPMPPP
Mby  melissa	LPPPTPPP
Mcab ^ ^	VMNPPPPP
Mcabbage  no	PUNPMPPP
Mcabbage  tofu	PPPPPPPP
Mcacao ^ ^	POUPLPPP
Mcake ^ ^	UMMORPPP
Mcalamari  to	MSPPPPPP
Mcalcium  sulfate	OOMPUPPP
Mcan ^ ^	RPPPKPTP
Mcanned  peach	PTMPOPPP
Mcaramel  custard	NWMPNPPP
Mcarman  muesli	OVNPMPPP
Mcarrot and stick	WIPPPPPP
Mcarrot or green	PPLPUPPP
Mcauliflower  ear	WLMPPPPP
Mcereal  bar	OVOPLPPP
Mcereal  bowl	VJPPPPPP
Mcha  chaan	VPMPMPPP
Mcha  lua	OVNPOPPP
Mchaa ^ ^	PTMPOPPP
Mchai  poh	PPTPLPPP
Mchamoy ^ ^	NUPPNPPP
Mchana  dal	PNTPNPPP
Mchapati and raita	PMSPPPPP
Mcharred  chicken	QKUPOPPP
Mchawal ^ ^	NTOPOPPP
Mcheddar  cheese	PMNPUPPP
Mcheese  avocado	PNLPVPPP
Mcheese  filled	PRTPKPPP
Mcheese  sauce	PKPPUPPP
Mcheese  stick	PVMPMPPP
Mcheese , tomato	PNMPUPPP
Mcheese ^ ^	PNQRPPPP
Mcheese and bacon	PKUPPPPP
Mcheese and meat	PMPPSPPP
Mcheesy  romcom	UKPPPPPP
Mchef  kiss	UONPNPPP
Mcherry on top	VLOPPPPP
Mcheshire  cheese	SMOPPPPP
Mchicken  curry	OVLPPPPP
Mchicken  noodle	PLRPRPPP
Mchicken  pad	KUPPPPPP
Mchicken  pox	UKPPPPPP
Mchicken  rice	TLSPNPPP
Mchicken  roti	PXNPJPPP
Mchicken  sandwich	OTNPOPPP
Mchicken  shop	TPKPPPPP
Mchicken  soup	PLOPUPPP
Mchicken , and vegetable	PNMPUPPP
Mchili  pepper	UMMORPPP
Mchili  sauce	PKQPTPPP
Mchinese  tea	NWMPOPPP
Mchip  #exactg	PKPPVPPP
Mchip ^ ^	QNNQRPPP
Mchive ^ ^	OLRPSPPP
Mchocolate  icing	PMPPTPPP
Mchoi  sum	NVNPOPPP
Mchojang ^ ^	JOWPPPPP
Mchopped ^ ^	MOUPOPPP
Mchorizo ^ ^	POVPLPPP
Mchristma  dinner	MSPPPPPP
Mchunk ^ ^	OPPPUPLP
Mchunky  guacamole	ULPPPPPP
Mcinnamon  bread	LTPPPPPP
Mcinnamon  poptart	PMOPTPPP
Mcinnamon  roll	TKMPSPPP
Mcinnamon ^ ^	PXMPLPPP
Mcitron  marmalade	ONUPOPPP
Mcleaned ^ ^	MPUPMPPP
Mclear  broth	OOTPNPPP
Mclotted  cream	PWOPLPPP
Mclove ^ ^	PPUPLPPP
Mclub  wrap	LTPPPPPP
Mcoated , skinless	OPLPVPPP
Mcoated ^ ^	LPNPWPPP
Mcoating  eaten	NPMPUPPP
Mcobra ^ ^	LUPPPPPP
Mcocoa  butter	XKMPPPPP
Mcoconut  milk	QHVPQPPP
Mcoconut  yogurt	PTOPMPPP
Mcoffee  cart	VKOPPPPP
Mcoffee  cocoa	PNVPLPPP
Mcola ^ ^	NNVPOPPP
Mcold ^ ^	MPSPPPPP
Mcold _ \u6d77\u5e26\u4e1d	NVMPOPPP
Mcoleslaw ^ ^	OVOPMPPP
Mcombo ^ ^	KOPPVPPP
Mcomfort  food	UONPNPPP
Mcook in sauce	MPOPTPPP
Mcooked  #exactg	NLWPNPPP
Mcooked  oatmeal	LUPPOPPP
Mcooked  sausage	WJPPPPPP
Mcooked  white	KUPPPPPP
Mcooked , fat	PPLPTPPP
Mcooked , with butter	NPLPVPPP
Mcooked ^ ^	NOVPMPPP
Mcooked in water	UPLPOPPP
Mcooking  spray	NOMPVPPP
Mcool  bean	TNNPPPPP
Mcorn  chowder	NUMPPPPP
Mcorn  cup	PXNPIPPP
Mcorn  potage	POTPMPPP
Mcorn  tortilla	PNSPPPPP
Mcorn on the cob	OVKPPPPP
Mcorn with mayonnaise	PNSPOPPP
Mcosta  medium	TLPPPPPP
Mcrab  meat	PPLPTPPP
Mcrazy  feta	MRUPNPPP
Mcream  latte	PKPPUPPP
Mcream  sauce	PNNPUPPP
Mcream and sugar	PTNPNPPP
Mcream of the crop	VLOPOPPP
Mcream of wheat	LTPPPPPP
Mcream or white	PKMPXPPP
Mcreamer ^ ^	PNOPTPPP
Mcreaming  soda	LOTPPPPP
Mcreamy  avocado	VNLPPPPP
Mcrinkle  fry	OWNPLPPP
Mcrispy  skin	KUPPPPPP
Mcroissant ^ ^	LOPPUPPP
Mcrumbled ^ ^	NPVPLPPP
Mcrushed  peanut	NNVPOPPP
Mcrusty  roll	KXMPPPPP
Mcubed ^ ^	OPUPLPPP
Mcup of tea	UOPPPMPP
Mcurry  sauce	OTQPLPPP
Mcurtido ^ ^	MTOPPPPP
Mcustard  french	VJPPPPPP
Mcut  into	MPVPNPPP
Mcut ^ ^	MPOPUPPP
Mdabba - #02	RNPPPPPP
Mdahi ^ ^	OVMPNPPP
Mdanmuji ^ ^	NTPPOPPP
Mdarjeeling ^ ^	LVPPOPPP
Mdark  green	OLNPXPPP
Mdark  roasted	LRRPPPPP
Mdashi ^ ^	LOVPPPPP
Mdate  night	XIOPOPPP
Mdate  scone	LTPPPPPP
Mdauphinoise ^ ^	PUNPNPPP
Mday  #03	SNPPOPPP
Mday  old	HPXPPPPP
Mde  milanesa	WPPPJPPP
Mdemi  glace	PKUPPPPP
Mdidnt  touch	VNNPOPPP
Mdiet  snapple	OUOPMPPP
Mdiet ^ ^	OPMPTPPP
Mdiluted with water	SPOPNPPP
Mdinner  roll	MXOPNPPP
Mdinner ^ ^	VPOPLPPP
Mdip ^ ^	PLOPTPPP
Mdouble  lemon	PNNPUPPP
Mdouble  ristretto	OPTPMPPP
Mdr  rice	UKPPPPPP
Mdrained ^ ^	LPTPPPPP
Mdrawn  butter	KVPPPPPP
Mdressing on the side	SOSPLPPP
Mdried  frozen	PPLPUPPP
Mdry  jan	UMNPPPPP
Mdry  mix	NPLPWPPP
Mdry  toast	JWOPPPPP
Mdry  weight	MPWPMPPP
Mdry  zero	PPLPUPPP
Mdry ^ ^	SOQPMPPP
Mdulce  de	POTPMPPP
Mdurian ^ ^	PLOPUPPP
Mea ^ ^	TLPPPPPP
Meel on rice	KPVPOPPP
Megg  #exactg	PIUPRPPP
Megg  at	STMPLPPP
Megg  bagel	PMPPSPPP
Megg  burger	PMNPVPPP
Megg  cheese	ONNPUPPP
Megg  freezing	TLPPPPPP
Megg  fried	PPTPMPPP
Megg  no	OSLQQPPP
Megg  pea	PMTPOPPP
Megg  roasted	PUNPMPPP
Megg  salad	ONSPPPPP
Megg  tart	KTNPRPPP
Megg  toast	OJOPYPPP
Megg  white	UJPPRPPP
Megg and avocado	PUKPPPPP
Megg and bacon	PNSPPPPP
Megg and extra	PSMPPPPP
Megg and milk	PNTPNPPP
Megg in #unitbasket	WMLPPPPP
Megg in it	SPMMSPPP
Megg on my	TLPPPPPP
Melevense  energy	TLPPPPPP
Menergy  #exactg	NOPPPMPV
Menergy  breakfast	OPPPPLPU
Menergy  browny	PPPPUQKP
Menergy  burned	XPPPPMPL
Menergy  chicken	OPPPOTON
Menergy  for	NPPPPORR
Menergy  left	WPPPPNPK
Menergy  lunch	MPPPPNPT
Menergy  protein	OPPPPVMO
Menergy  ready	OPPPPVNM
Menergy  snack	OPPPPLPU
Menergy  worth	OPPPPWPJ
Menergy  yogurt	PPPPPVNM
Menergy ^ ^	ONOOONSU
Mespresso  by	TNMPPPPP
Meverything  bagel	ONQPSPPP
Meverything  seasoning	IVQPPPPP
Mextra  egg	ZKNONPPP
Mextra  filling	LPPPUPPP
Mextra  guacamole	TPMPOPPP
Mextra  gum	KUPPPPPP
Mextra  hot	HPVPRPPP
Mextra  meat	KPOPWPPP
Mextra  sambal	VNMPOPPP
Mextra  vegetable	JPPPVPPP
Mextra ^ ^	TPNPOPPP
Mfarmer  cheese	MOTPPPPP
Mfat  added	NOMRTPPP
Mfat ^ ^	MNNQVPPP
Mfeather  light	SMPPPPPP
Mfeta  #exactg	PWLPMPPP
Mfeta  salad	PJPPWPPP
Mfever  tree	ISUPOPPP
Mfiber  #w1	KUPPPPPP
Mfigure  am	WLPPOPPP
Mfigure  figure	ULPPPPPP
Mfigure  hour	MVPPOOPP
Mfigure  layer	IVPPRPPP
Mfigure  minute	KSPPSPPP
Mfigure  pm	VKPPQOPP
Mfigure  step	ULPPOPPP
Mfilled  tortellini	MPPPSPPP
Mfilled with vegetable	LPOPUPPP
Mfinely  chopped	NPRPPPPP
Mfinger  sandwich	PPSPNPPP
Mfish  curry	OTOPNPPP
Mfishcake  cabbage	PVMPMPPP
Mflaked  almond	PUMPNPPP
Mflat  noodle	LOWPOPPP
Mflavored  #exactg	VPKPOPPP
Mflavored  whole	KPOPVPPP
Mflavored ^ ^	YPJPNPPP
Mfoam  roll	UKPPPPPP
Mfor  dinner	VPPPKPPP
Mfortune  cooky	KXPPNPPP
Mfrankfurter in a	PLTPPPPP
Mfrappe ^ ^	PKPPUPPP
Mfree  range	LTPPPPPP
Mfrench  onion	PUOPLPPP
Mfrench  vanilla	KRSPPPPP
Mfresh  #exactg	NPUPLPPP
Mfresh  fig	KUPPPPPP
Mfresh  gazpacho	ULPPPPPP
Mfresh  meat	VKPPPPPP
Mfresh  milk	OJWPPPPP
Mfresh  orange	OUMPOPPP
Mfresh  squeezed	WPKPNPPP
Mfresh ^ ^	PPKPVPPP
Mfridge  cig	JVPPPPPP
Mfried  burrito	KPWPNPPP
Mfried  cauliflower	PLNPVPPP
Mfried  chicken	RNLPTPPP
Mfried  fish	PSMROPPP
Mfried  rice	NLRRTPPP
Mfried ^ ^	WNLOPPPP
Mfrom  concentrate	KPSPRPPP
Mfrom  dried	NPLPWPPP
Mfrom  dry	NPNPTPPP
Mfrom  frozen	KPWPNPPP
Mfrom  mix	KPPPUPPP
Mfrom  restaurant	KPVPOPPP
Mfrothy  cappuccino	SMPPPPPP
Mfrozen  #exactg	NNVPNPPP
Mfrozen  #w1	YOKPNPPP
Mfrozen  banana	NIYPPPPP
Mfrozen  meal	ITMPVPPP
Mfrozen  vegetable	NVMPNPPP
Mfruit  cup	PTMPOPPP
Mfry  at	MVOOOPPP
Mfry ^ ^	NQNRQPPP
Mfudge  browny	POLPUPPP
Mfull of bean	TMPPOPPP
Mganach ^ ^	NPMPUPPP
Mgao ^ ^	KPQPSPPP
Mgarden  vegetable	NWPPKPPP
Mgarlic  bread	TUONKPPP
Mgarlic  dip	PVKPNPPP
Mgarlic  rice	PULPOPPP
Mgarlic  sauce	PKTQPPPP
Mgelato ^ ^	OLRPTPPP
Mginger  beer	PLTPQPPP
Mginger  from	WMMPPPPP
Mginger  lemon	POUPLPPP
Mginger  syrup	PVJPPPPP
Mginger  tea	HUOPSPPP
Mgirl  dinner	TLPPPPPP
Mgizzard ^ ^	MSSPMPPP
Mglass of red	OXPPPHPP
Mglass of white	PYPPPGPP
Mglenfiddich  #03	KUPPPPPP
Mgnocchi ^ ^	PLPPUPPP
Mgo  go	LPPPTPPP
Mgochujang ^ ^	PLTPPPPP
Mgolden  bubble	KOQSQPPP
Mgomen ^ ^	LVOPOPPP
Mgraham  cracker	PLQPSPPP
Mgrain  rice	NNNPWPPP
Mgrande ^ ^	OPNPNPVP
Mgrandma  pizza	LTPPPPPP
Mgranola and berry	PKSPRPPP
Mgrated  cheddar	OTNPPPPP
Mgrated  cheese	PSNPPPPP
Mgrated  daikon	PWMPMPPP
Mgravy ^ ^	NRMQSPPP
Mgravy and a	PMVPNPPP
Mgreek  salad	PXOPJPPP
Mgreen  bean	PVMPNPPP
Mgreen  salad	PUKPPPPP
Mgreen  vegetable	PNPPTPPP
Mgrilled  shrimp	LWNPOPPP
Mgrilled  tomato	PTMPPPPP
Mgrilled / baked	PPLPTPPP
Mground  from	UOMPOPPP
Mgs  #04	HYPPPPPP
Mgujju  thali	LTPPPPPP
Mgula  melaka	PLUPPPPP
Mhalf  baked	UNLPQPPP
Mhalfsugar ^ ^	NPSPOPPP
Mhalloumi  salad	PLPPUPPP
Mham and cheese	NMVOPPPP
Mhangover  cure	TPPPLPPP
Mhannah ^ ^	TLOPPPPP
Mharissa  chicken	ONWPMPPP
Mharmless  harvest	MTPPPPPP
Mherb  flecked	SMPPPPPP
Mhigh  fiber	LOPPVPPP
Mhijiki  salad	PUOPLPPP
Mhint  water	PWPPNLPP
Mhl  milk	NTOPPPPP
Mhoisin , cucumber	PKUPPPPP
Mhollandaise ^ ^	MOVOOPPP
Mholy  basil	KPVPPPPP
Mhomemade  chili	JVPPPPPP
Mhomemade  lemonade	TLPPPPPP
Mhomemade  lentil	KVPPPPPP
Mhomemade , #exactg	LPPPTPPP
Mhomemade ^ ^	MPLPXPPP
Mhoney and lemon	PLTPPPPP
Mhoneycomb ^ ^	NMRPTPPP
Mhong  kong	MUPPPPPP
Mhot  bar	VNNPOPPP
Mhot  latte	MSPPPPPP
Mhot  lemon	NXOPKPPP
Mhot  pepper	NMVPPPPP
Mhot  potato	ZGOPPPPP
Mhot  stone	WPNPLPPP
Mhot  water	MRUPMPPP
Mhot  wrap	POMPTPPP
Mhot _ \u5976\u8336	NVOPMPPP
Mhotdog  bun	PLOPVPPP
Mhummus  tomato	PTLPPPPP
Mice  spice	TLPPPPPP
Micecream ^ ^	OULQPPPP
Miced  lemon	PRQONPPP
Miced  milk	OWLPNPPP
Miced ^ ^	PPMUPPPP
Micing on the cake	UMOOOPPP
Mindividual ^ ^	LPPPTPPP
Minnocent  strawberry	MSPPPPPP
Minside  scoop	JVPPPPPP
Minside ^ ^	WPOPKPPP
Minto  #exactg	TPPPMPPP
Mitem  egg	MPOPPUPP
Mitem  had	XPPPLOMP
Mjacket  potato	ONOPUPPP
Mjam  sandwich	NQPPRPPP
Mjar  salad	NVPPPLPP
Mjeera  rice	PXJPNPPP
Mjeonju  bibim	LPTPPPPP
Mjuice  from	JVPPPPPP
Mjuice ^ ^	PKQRRPPP
Mjumbo  oat	OUTPPIPP
Mkadala  curry	PVPPJPPP
Mkale  from	VJPPPPPP
Mkangkong ^ ^	PUOPLPPP
Mkaya  butter	POTPMPPP
Mkcal ^ ^	YMOMOPPP
Mkey  lime	OOTPNPPP
Mkhus ^ ^	NPNPUPPP
Mkimchi  broth	POUPLPPP
Mkimchi ^ ^	PTIPSPPP
Mkinako ^ ^	PTQPLPPP
Mkiwi  flatmate	VJPPPPPP
Mkoala  march	LTPPPPPP
Ml ^ ^	OPPPLPUP
Mlady  grey	MWOPNPPP
Mlap  cheong	PMSPPPPP
Mlarge  bowl	OPOPOMPU
Mlatte  at	MSPPPPPP
Mlatte  makeup	TLPPPPPP
Mlayer ^ ^	VPOPKPPP
Mlayer of eggplant	WPMPMPPP
Mleaf ^ ^	OUMPSPMO
Mlean  only	NPUPNPPP
Mlean ^ ^	NPLPWPPP
Mleather  lane	UPOPMPPP
Mleftover  rice	XOIPPPPP
Mleg  ham	LVOPPPPP
Mleg  like	TLPPPPPP
Mlemon  aioli	PTLPPPPP
Mlemon  pepper	PNVPLPPP
Mlemon  potato	PUNPMPPP
Mlemon and sugar	OWJPPPPP
Mlemonade ^ ^	OKSPSPPP
Mlepinja ^ ^	LQSPPPPP
Mless  lowsugar	OPUPMPPP
Mlettuce  wrap	PMTPPPPP
Mlight  creamy	OPLPUPPP
Mlight  sweetener	ONNPUPPP
Mlight  syrup	MPVPMPPP
Mlimau  iced	PSMPPPPP
Mlime  juice	PXMPLPPP
Mlittle  rice	MPOPNVPP
Mlol ^ ^	SPPPMPPP
Mlondi ^ ^	LVPPOPPP
Mlong  bean	PKVPPPPP
Mlong  day	UPNPMPPP
Mlong  grain	LPQPTPPP
Mlong  island	JWPPPPPP
Mlotus  root	PKRPSPPP
Mlouisa  smoked	NRPPPPPP
Mlowfat ( 1%	OPJPWPPP
Mlowsalt ^ ^	PPNPRPPP
Mlunch  box	VLOPOPPP
Mm ^ ^	YONPKPPP
Mmalt ^ ^	NVOPMPPP
Mmango  #exactg	PUOPMPPP
Mmanner  oat	NRPPPPPP
Mmargarine ^ ^	PLMPWPPP
Mmargarita  from	VKPPPPPP
Mmarmalade ^ ^	MUOPOPPP
Mmarmite ^ ^	PUPPLPPP
Mmartini ^ ^	PNNPTPPP
Mmascarpone ^ ^	PULPPPPP
Mmash ^ ^	NNUPPPPP
Mmata  rice	OTQPMPPP
Mmattha ^ ^	PTLPPPPP
Mmayonnaise  sub	PLPPUPPP
Mmayonnaise  type	NRLPTPPP
Mmayonnaise and celery	PNVPLPPP
Mmcdonald  #03	UKPPPPPP
Mmcdonald  #unitpiece	PMPPSPPP
Mmcdonald  cheeseburger	LUPPPPPP
Mmeal  prep	YLPPKPPP
Mmeal ^ ^	LPPPTPPP
Mmeat  only	NOSPQPPP
Mmedium  crust	PPOPTOOP
Mmedium ^ ^	PPNPJPZP
Mmee  kia	PJWPOPPP
Mmee  sua	PROPOPPP
Mmelted  butter	MVPPNPPP
Mmelted  cheese	PLOPUPPP
Mmild ^ ^	NOSPPPPP
Mmilk  #02	PVPPJPPP
Mmilk  #exactml	OSNPPPPP
Mmilk  honey	PUPPKPPP
Mmilk  tea	RGQPWPPP
Mmilk  was	UNNPPPPP
Mmilk and a	PULPPPPP
Mmilky  fresh	TLPPPPPP
Mmince ^ ^	UONNPPPP
Mmini  marshmallow	PUPPPMOP
Mmini  pepper	OUPPPKPP
Mmini  pork	PLPPPTPP
Mmini and a	PPUPKPPP
Mmint  chocolate	PNUPMPPP
Mmint  mayonnaise	PNUPNPPP
Mmixed  vegetable	OLVPPPPP
Mmixed ^ ^	VPLPOPPP
Mmom  is	LPPPTPPP
Mmomo and yuzu	WKOPPPPP
Mmoong  bean	MPUPNPPP
Mmorning  roll	ITPPSPPP
Mmorning  set	UMPPNPPP
Mmorning  tea	UKPPPPPP
Mmrt ^ ^	RPOPPPPP
Mmtr  rava	LTPPPPPP
Mmultigrain  bread	PNSPOPPP
Mmunchy  energy	UKPPPPPP
Mmuscat ^ ^	LSUPLPPP
Mmushroom  sauce	PKNPWPPP
Mmy  mom	LPSPQPPP
Mnasi  impit	PMSPOPPP
Mnature  candy	TNPPOPPP
Mnature  valley	HXPPQPPP
Mneep  potato	PUOPMPPP
Mnegi ^ ^	LPUPOPPP
Mnew  pot	KVPPPPPP
Mnewton ^ ^	UONPOPPP
Mno  #01	JPPPVPPP
Mno  #02	JSPPSPPP
Mno  added	LPPPUPPP
Mno  bake	JSPPSPPP
Mno  bun	PPWPJPPP
Mno  butter	VNOPNPPP
Mno  dressing	IPOPXPPP
Mno  fear	LPPPTPPP
Mno  noodle	MPPPTPPP
Mno  onion	TPOPMPPP
Mno  regret	SPPPMPPP
Mno  rice	VPOPKPPP
Mno  sauce	MPOPUPPP
Mnondairy  milk	PNLPWPPP
Mnonfat  #exactg	PPLPTPPP
Mnonfat  milk	PUQPLPPP
Mnoodle  broth	PPSPMPPP
Mnoodle  pork	POVPKPPP
Mnoodle  some	UOMOPPPP
Mnoodle and egg	NNUPPPPP
Mnut ^ ^	SKMOUPPP
Mnutmeg ^ ^	KSRPOPPP
Moat  cortado	OUPPNPPP
Moat  flour	PKUPPPPP
Moat  latte	OTOPPOPP
Moat  peanut	PPTPMPPP
Moat ^ ^	PMVPNPPP
Moaxaca  cheese	OMUPPPPP
Moil ^ ^	PNKQVPPP
Mold  fashioned	SMPPROPP
Mold  town	HXPPPPPP
Monion  ring	PULPOPPP
Monion  tomato	PMTPOPPP
Morange  sugar	PTMPOPPP
Morange  while	LTPPPPPP
Morder # figure	UPPPPMPO
Mother  vegetable	MPPPTPPP
Mover  easy	MRVPKPPP
Mover  rice	WONPMPPP
Mover the wall	MPPPTPPP
Moyster  cracker	PULPOPPP
Moyster  sauce	PUQPKPPP
Mpad  thai	WKOPPPPP
Mpan  dulce	JVPPPPPP
Mpancake  day	VJPPPPPP
Mpanini ^ ^	QLNPVPPP
Mpapadum ^ ^	PMTPOPPP
Mpari ^ ^	TOMPOPPP
Mparmesan  salad	PKPPUPPP
Mparmesan ^ ^	NWOOMPPP
Mpassionfruit ^ ^	PLWPMPPP
Mpasta  bowl	TMOPPPPP
Mpasta  la	UKPPPPPP
Mpasta ^ ^	NLQPUPPP
Mpastry  top	OOMPTPPP
Mpatty  is	TPLPPPPP
Mpea  puree	OVNPNPPP
Mpea  risotto	PLOPUPPP
Mpea  soup	VIQPPPPP
Mpea , carrot	PMUPMPPP
Mpea and gravy	PULPOPPP
Mpea in a	WLPOPPPP
Mpeanut  #exactg	PUKPPPPP
Mpeanut  dipping	NUNPPPPP
Mpeanut  sauce	RTLPNPPP
Mpeanut and dried	PMTPOPPP
Mpear  shaped	UMNPPPPP
Mpearl  jam	ULOPPPPP
Mpeel ^ ^	JPQRSPPP
Mpeeled ^ ^	NPTPNPPP
Mpepper and onion	POSPOPPP
Mpepperoni ^ ^	PLWPNPPP
Mperilla ^ ^	OOSPOPPP
Mperinaise ^ ^	MTQPMPPP
Mpersonal  pan	KTPPRPPP
Mpickled  carrot	OJSPTPPP
Mpickled  cucumber	OUJPRPPP
Mpie ^ ^	QNMPTPPP
Mpie in the sky	TLPPPPPP
Mpig in blanket	LSROPPPP
Mpigeon  pea	OONPTPPP
Mpineapple  vodka	PMLPVPPP
Mpink  grapefruit	KRUPNPPP
Mpiping  hot	TNOPPPPP
Mpistachio ^ ^	PPTPLPPP
Mpita  pocket	PMOPTPPP
Mpita  salad	PUPPKPPP
Mpizza  for	OQPPPPPP
Mplain  bagel	LPTPPPPP
Mplain  rice	PVKPPPPP
Mplain ^ ^	YMNPLPPP
Mplain and simple	VPKPOPPP
Mplant  milk	OOMOWOOO
Mpod ^ ^	JPUPRPPP
Mpolenta ^ ^	NTOPNPPP
Mpopper ^ ^	OUOPMPPP
Mpork  #exactg	PLTPPPPP
Mpork  belly	RNWPJPPP
Mpork  floss	PSJPTPPP
Mpork  mince	PMTPOPPP
Mpork  roll	TPLPPPPP
Mpork  scratching	PULPOPPP
Mpork ^ ^	OMUPPPPP
Mport ^ ^	TNOPPPPP
Mportion ^ ^	KPPPPPUP
Mpot  from	NPPPVPMP
Mpot  noodle	MUNPPPPP
Mpot ^ ^	OOOPLPWP
Mpotato  bhaji	PLUPPPPP
Mpotato  sagu	MUNPPPPP
Mpotato and pepper	PULPOPPP
Mpotato with gravy	PMPPTPPP
Mpre  cooked	LPLPXPPP
Mprotein  #01	KPPPUPPP
Mprotein  #exactg	XKMPPPPP
Mprotein  chicken	VPLPNPPP
Mprotein ^ ^	LPOPUPPP
Mprovolone ^ ^	PMUPOPPP
Mpuerto  rican	NPNPUPPP
Mpuff  pastry	PKVPPPPP
Mquartered ^ ^	OPUPLPPP
Mquartersugar ^ ^	NPUPNPPP
Mragu ^ ^	PMOPTPPP
Mraisin ^ ^	OLRPTPPP
Mrasher  bacon	WMMPPPPP
Mraspberry  #unitpiece	PMNPUPPP
Mraspberry  pi	TLPPPPPP
Mready  made	KPMPWPPP
Mready  salted	OPUPMPPP
Mready  to	HVSPOPPP
Mred  bean	ORUQJPPP
Mred  date	PJSPSPPP
Mred  herring	WKNPPPPP
Mred  hot	VJOPPPPP
Mred  leicester	OMUPOPPP
Mred  rice	PTLPOPPP
Mred  sauce	KOWPOPPP
Mreducedfat ^ ^	PPJPWPPP
Mregular  cola	PUPPPLPP
Mregular ^ ^	NPQPMPRR
Mremoulade ^ ^	LOUPPPPP
Mremoved ^ ^	LPPPTPPP
Mrestaurant  curry	LUPPPPPP
Mrestaurant , #exactg	NPMPUPPP
Mrestaurant ^ ^	SPKPRPPP
Mrestaurant _ \u9505\u8d34	KUPPPPPP
Mrice  at	PSPPMPPP
Mrice  ball	PKRPSPPP
Mrice  bowl	TGKPZPPP
Mrice  box	PKOPVPPP
Mrice  cake	PLRPRPPP
Mrice  carrot	PUOPMPPP
Mrice  casserole	PMPPSPPP
Mrice  cereal	PMMPVPPP
Mrice  grated	PUNPMPPP
Mrice  green	PUPPKPPP
Mrice  had	NUSPJPPP
Mrice  miso	PVQPIPPP
Mrice  noodle	PKUPPPPP
Mrice  nori	POTPMPPP
Mrice  omelette	PVNPLPPP
Mrice  pea	PVPPKPPP
Mrice  rasam	OUMOPPPP
Mrice  skinless	PJPPVPPP
Mrice  soup	PJTPRPPP
Mrice  water	VLOPPPPP
Mrice _ \u5269	WNLPPPPP
Mrice _ \u540e	TLPPPPPP
Mrice and mince	PMUOPPPP
Mrice and pea	PYNPIPPP
Mrice and salad	PLTPPPPP
Mrice with #02	MVMPPPPP
Mrice with mushroom	PLPPTPPP
Mrinsed ^ ^	OPTPMPPP
Mripe  banana	TLNPRPPP
Mrm  #03	TPMPOPPP
Mroasted  #exactg	POVPKPPP
Mroasted  pepper	PMQPRPPP
Mroasted  potato	PWLPMPPP
Mroasted  red	PJSPSPPP
Mroasted ^ ^	QPVPJPPP
Mrokeby  protein	LTPPPPPP
Mroll of kimbap	VJPPPPPP
Mrolled ^ ^	SPMPPPPP
Mrooibo  tea	OTOPNPPP
Mroot  beer	LUOPPPPP
Mrosemary  focaccia	KUPPPPPP
Mroti ^ ^	PXKPNPPP
Mrotli ^ ^	PSMPPPPP
Mruby  red	ULPPPPPP
Mrutabaga ^ ^	OUOPMPPP
Mrye  bread	OWPPKPPP
Msabja  vermicelli	OMTPPPPP
Msabzi ^ ^	PLNPVPPP
Msaffola  masala	LTPPPPPP
Msage  butter	MVNPOPPP
Msage ^ ^	PNXPKPPP
Msalad  bar	UKPPPPPP
Msalad  cream	PXPPHPPP
Msalad  day	TLPPPPPP
Msalad  flavored	PPUPKPPP
Msalmon ^ ^	NOVPNPPP
Msalsa  #exactg	PLQPSPPP
Msalt ^ ^	PQJPTPPP
Msalt and vinegar	PNUPNPPP
Msalted  butter	OTNPPPPP
Msalted  caramel	OOOPTPPP
Msambal ^ ^	OTTPJPPP
Msandwich ^ ^	PLOPUPPP
Msauce ^ ^	NMPSTPPP
Msauerkraut ^ ^	NVNPNPPP
Mscallion ^ ^	OMUPOPPP
Mschmear of cream	UKPPPPPP
Mscooped  up	XOMPLPPP
Mscrambled , or fried	PPLPTPPP
Msea  salt	PMNPWPPP
Msea ^ ^	WNNNOPPP
Mseasoning ^ ^	POMOUPPP
Mseltzer ^ ^	OUOPLPPP
Msemi ^ ^	NMUPPPPP
Msemiskimmed ^ ^	POSPNPPP
Mseparately ^ ^	UPPPLPPP
Msesame  paste	PLUPPPPP
Msharp  cheddar	LXOPNPPP
Msheet  pan	MTPPRNPP
Mshell ^ ^	GPRSUPPP
Mshelled  edamame	KUPPPPPP
Mshelled ^ ^	PPUPKPPP
Mshepherd  purse	NNUPOPPP
Mshihlin ^ ^	UOPPLPPP
Mshort  grain	MRNPTPPP
Mshort and sweet	VOMPNPPP
Mshredded  beef	PNVPMPPP
Mshredded  cheddar	PRNPPPPP
Mshrimp  broccoli	PTIPSPPP
Mshrimp  cocktail	PQUPJPPP
Mshrimp  cracker	PVMPNPPP
Mshrimp  posture	UKPPPPPP
Mshrimp  rice	PIQPVPPP
Mside  salad	OUMPOPPP
Mside  up	MPPPTPPP
Msingle  origin	ITPPSPPP
Msingle  scoop	XOOPJPPP
Msingle ^ ^	VPPPKPPP
Msize  #03	JVPPPPPP
Mskin ^ ^	GPPUUPPP
Mskinless ^ ^	NOKWPPPP
Mslaw ^ ^	OQMPRPPP
Msleigh  ride	MPPPTPPP
Msliced  banana	NVNPNPPP
Msliced  bread	TONPPPPP
Msliced  onion	OULPOPPP
Msliced  up	TPNPNPPP
Mslimfast ^ ^	PPMPTPPP
Mslow  cooked	RSOPLPPP
Mslow  simmered	TLPPPPPP
Msmall  #unitbowl	POPPOWKP
Msmall  bowl	OOOPNMUR
Msmall  chip	NOOPOWMO
Msmall  plate	OPOPOMNX
Msmall  potato	[RPPPFOP
Msmall  rice	ONOPP[JO
Msmall  sprite	POPPPTMP
Msmall  wonton	OYPPPHPP
Msmall ^ ^	MOPPJOYR
Msmoked  salmon	OVMPOOPP
Msmoky  chicken	TLPPPPPP
Msmooth  peanut	IVPPQPPP
Msmoothy ^ ^	ONPPSPPP
Msoda  water	PRTPJPPP
Msoda ^ ^	PLTPPPPP
Msoft  chapati	VJPPPPPP
Msoft  idli	VJPPPPPP
Msoft  shell	LTPPPPPP
Msoft  taco	IXOPPPPP
Msoft  tofu	PLUPOPPP
Msoft  white	NMUPPPPP
Msoft ^ ^	SPJPSPPP
Msoftened ^ ^	PPUPLPPP
Msoup  no	VOPRIPPP
Msoup ^ ^	NNOQUPPP
Msoup with egg	PPUPKPPP
Msour  cream	OQMSROPP
Msour  grape	XIOPPPPP
Msour  plum	OVMPNPPP
Msourdough ^ ^	OVPPMPPP
Msouth  beach	KUPPPPPP
Msouthern  fried	KUPPPPPP
Msoy  bean	RTLPNPPP
Msoy ^ ^	PMWPLPPP
Mspaghetti ^ ^	PMMPWPPP
Mspice  level	UNPPMPPP
Mspicy  hot	PMMPVPPP
Msponge  jelly	PPUPLPPP
Mspray of frylight	TLPPPPPP
Mspread  from	KPPPUPPP
Mspread ^ ^	LPTPQPPP
Mspread and tomato	MPPPTPPP
Msquare ^ ^	UPOPQPLO
Msqueezed  from	SPOPNPPP
Msteak ^ ^	MUNPPPPP
Msteamed  pork	MSPPPPPP
Msteamed  tofu	PRKPTPPP
Msteamed ^ ^	ONUPNPPP
Mstewed  chicken	NUPPOPPP
Mstill  warm	TPMPOPPP
Mstir  fried	VPNPLPPP
Mstirfry  vegetable	PVPPJPPP
Mstirfry ^ ^	PKOPWPPP
Mstone ^ ^	KNVSOPPP
Mstoned ^ ^	OPVPLPPP
Mstore ^ ^	WLOPOPOP
Mstrawberry  banana	PKRPSPPP
Mstrawberry  cheesecake	PNOPSPPP
Mstrawberry ^ ^	NQTPMPPP
Mstreet  toast	IWPPPPPP
Mstring  cheese	PSMPPPPP
Msu  ji	LWNPPPPP
Msub ^ ^	PMUPNPPP
Msubway ^ ^	YMOONPOO
Msugar  #unitteaspoon	PSNPOPPP
Msugarfree  iced	OOVOMPPP
Msugarfree  tea	PVNPLPPP
Msugarfree _ \u8c46\u6d46	NVMPOPPP
Msunday  lunch	VLOPOPPP
Msunny  side	L[LPNPPP
Msuper  bowl	VLNPPPPP
Msuper  green	KVSPMPPP
Msuper  ring	LTPPPPPP
Msurf and turf	LTPPPPPP
Msushi  rice	PMVPLPPP
Msushi ^ ^	NRPPPPPP
Msushi and i	LTPPPPPP
Msweet  as	WLNPOPPP
Msweet  cheese	OOSPPPPP
Msweet  curd	PUMPOPPP
Msweet  iced	KVPPPPPP
Msweetened with sugar	NOPPSPPP
Msyrup  drenched	TLPPPPPP
Msyrup  soaked	TLPPPPPP
Mt  #02	KUPPPPPP
Mtable  wine	LPPPTPPP
Mtajin and chamoy	PTLPPPPP
Mtake  #03	ISPPSPPP
Mtart  filled	LUPPPPPP
Mtartar ^ ^	MNTROPPP
Mtea  break	VJPPPPPP
Mtea  egg	NYOPLPPP
Mtea  energy	WIPPPPPP
Mtea  tonight	UKPPPPPP
Mtea and #02	LTPPPPPP
Mtea with #02	LTPPPPPP
Mteh  o	PTMPPPPP
Mtemperature ^ ^	LPPPTPPP
Mteriyaki  chicken	OMVPNPPP
Mthai  chicken	PMOPUPPP
Mthi  isnt	IWPPPPPP
Mthin  crust	MTQPQOOO
Mthin ^ ^	PPPPUPLP
Mtho ^ ^	UOPPMPPP
Mthum  up	PTOPMPPP
Mting ^ ^	LUOPPPPP
Mtip ^ ^	UNOPOPPP
Mto  drink	OPPPQPPP
Mtoast  #01	PKPPUPPP
Mtoast  after	VJPPPPPP
Mtoast  at	PMPPTPPP
Mtoast  egg	PSSPJPPP
Mtoasted  white	OLVPOPPP
Mtoasted ^ ^	VOMPNPPP
Mtoaster  pastry	KTPPQPPP
Mtoasty  granola	UKPPPPPP
Mtoffee ^ ^	OOUPMPPP
Mtofu  miso	PTPPLPPP
Mtomato  #exactg	PMTPOPPP
Mtomato  broth	OPUPLPPP
Mtomato  egg	PLTPPPPP
Mtomato  focaccia	PSPPMPPP
Mtomato  juice	NXQPIPPP
Mtomato  sauce	OPQOSOOO
Mtomato  soup	OPTPMPPP
Mtopping ^ ^	IPRRRPPP
Mtorn ^ ^	OOUPLPPP
Mtortilla ^ ^	PMQPSPPP
Mtotal ^ ^	WOOPLPPP
Mtteokbokki  sauce	PULPPPPP
Mtuna  salmon	POQPOPPP
Mtuna in springwater	PJVPPPPP
Mturkey  sandwich	PKUPPPPP
Mturkey ^ ^	WOJPPPPP
Mturnip  egg	PLXPMPPP
Mtwice  baked	IWPPPPPP
Mtzatziki ^ ^	PSPPMPPP
Muni  president	HXPPPPPP
Munsweetened  almond	PLTPPPPP
Munsweetened  soy	PULPOPPP
Munsweetened , #exactg	PPKPUPPP
Mup ^ ^	MPPPSPPP
Mupper  crust	LTPPPPPP
Mvanilla  #exactg	PPVPKPPP
Mvanilla  candle	TLPPPPPP
Mvanilla ^ ^	MQOPSPPP
Mvanilla with aunithandful	NPVPMPPP
Mvegetable ^ ^	PMRPQPPP
Mwafer ^ ^	MSLPTPPP
Mwaffle ^ ^	QKSPPPPP
Mwalnut and brown	PVJPPPPP
Mwarm  milk	HYOPPPPP
Mwarm  pita	ULOPPPPP
Mwater  infused	LTPPPPPP
Mwater ^ ^	POUOMPPP
Mwatermelon  sugar	ZGOPPPPP
Mwheat  bun	PPLPTPPP
Mwheat ^ ^	LOSPRPPP
Mwheat with all	PPUPLPPP
Mwhey  powder	PSMPPPPP
Mwhey ^ ^	PKSPRPPP
Mwhipped  butter	MUPPNPPP
Mwhipped  potato	LRQPRPPP
Mwhite  bean	PRJPUPPP
Mwhite  bun	MLRPTPPP
Mwhite  butter	OZJPMPPP
Mwhite  pea	PMTPPPPP
Mwhite  rice	PWKPOPPP
Mwhite  roll	OOTPNPPP
Mwhite  wine	PQTPLPPP
Mwhite ^ ^	OOMPVPPP
Mwhiz and onion	NPUPNPPP
Mwhole  bag	PPNPNPTP
Mwhole  enchilada	VOPPPLPP
Mwhole  fruit	OPMPVOPP
Mwhole  thing	KPOPNPXP
Mwhole  truth	MXPPPKPP
Mwhole ^ ^	MPWPQPLP
Mwhole or reducedfat	OPMPUOPP
Mwholefood  hot	VJPPPPPP
Mwholemeal , homemade	POLPVPPP
Mwholemeal ^ ^	RNTPLPPP
Mwild ^ ^	PPLPTPPP
Mwithout  added	KPPPUPPP
Mwrap ^ ^	TLOPQPPP
Myakiniku  night	TLPPPPPP
Myam  sweet	PMTPOPPP
Myellow  noodle	NMWPNPPP
Myellow ^ ^	PPJPWPPP
Myerba  mate	LTPPPPPP
Myoajung ^ ^	TOPPMPPP
Myogurt  #exactg	PNMPUPPP
Myogurt  coated	PMOPTPPP
Myogurt  granola	PPTPLPPP
Myoutiao ^ ^	OXPPJPPP
Myum  cha	WJPPPPPP
Mzero ^ ^	LPMPXPPP
Mzi  char	WKOPOPPP
M\u4e1d ^ ^	MONPUPPP
M\u51bb\u67e0\u8336  lowsugar	PVMPMPPP
M\u5206  sugar	PPLPUPPP
M\u5364\u86cb ^ ^	PTOPMPPP
M\u5473 ^ ^	NPMPVPPP
M\u5473\u589e  soup	MTOPPPPP
M\u5634\u8fb9\u8089 ^ ^	PTNPNPPP
M\u5976  oil	NPPSPPPP
M\u62cc\u996d ^ ^	PUPPKPPP
M\u706b\u817f\u80a0 ^ ^	PULPPPPP
M\u73cd\u73e0 ^ ^	PSNPPPPP
M\u7c89 ^ ^	MOPOUPPP
M\u8584\u8106 ^ ^	MPSSNPPP
M\u8d70\u8471 ^ ^	LOOWNPPP
M\u91cc  noodle	UOOPNPPP
M\u98df\u3079\u3061\u3083\u3063\u305f ^ ^	UOPPLPPP
M\u9985 ^ ^	VONPMPPP
M\u9999 _ \u83dc	LPPTPPPP
N#01  bean(-	TJRPPPPP
N#01  bread()	SOPPNPPP
N#01  detail	ROTOMPPP
N#01  meat()	WLMPPPPP
N#01size  food2	VLNPPPPP
N#02  #02	UPPPPPLP
N#02  #w2	PMPPPTPP
N#02  cured()	ULOPOPPP
N#02  meat(-	PTLPPPPP
N#02  nut()	TOLPQPPP
N#02  snack()	NVMPPPPP
N#02  sweet(-	LZLPPOPP
N#02  unknown2	OUNPOPPP
N#02 colon #01	TPPPSKOP
N#02 with unknown3	PTMPPPPP
N#03  dish()	OJWPPPPP
N#03  fruit()	MXLPPPPP
N#03  nut()	PVKPPPPP
N#03  snack(-	PSMPPPPP
N#03  spice(-	PLUPPPPP
N#03 and a	LPPPPTPP
N#03 colon figure	RNPPPPPP
N#04  chatter	OMRPRPPP
N#exact  #0/002	MTPPPOPP
N#exact  #exact	SPPPPSJP
N#exact  #unit	POPPPSNP
N#exact  #w2	PTPPPLPP
N#exact  bread()	MYLPOPPP
N#exact  dish(-	OWNPNPPP
N#exact  food2	PPTPNPPP
N#exact  fruit(-	PUKPPPPP
N#exact  measure	PNRONSPO
N#exact  milk(-	PPRPPPPP
N#exact  sandwich(-	OUMPOPPP
N#exact  sauce(-	OTOPOPPP
N#exact  sugar()	WNLPPPPP
N#exact  sweet()	TRLOQOOO
N#exact  yogurt()	PJVPPPPP
N#exact colon vegetable()	PVKPPPPP
N#exact comma detail	PUMPNPPP
N#exact comma fat()	PMTPPPPP
N#exact comma sweet()	OUNPOPPP
N#exact line dish(-	OTOPOPPP
N#unit  a	VPPPPKPP
N#unit  alcohol()	MYKPPPPP
N#unit  bread()	OSTOMOOO
N#unit  cafe()	OMUPPPPP
N#unit  fish(-	OXKPPPPP
N#unit  measure	RWOPOLMP
N#unit  meat()	PVJPQPPP
N#unit  other()	PWJPPPPP
N#unit  powder(-	OMVPOPPP
N#unit  sugar()	OJWPPPPP
N#unit  yogurt()	PVJPPPPP
N#unit comma detail	UONPNPPP
N#unit comma unknown2	VOLPPPPP
N#w0  #w1	UPPPPMNP
N#w0  bread()	SSLPOPPP
N#w0  detail	TONPPPPP
N#w0  food1	TLOPRPPP
N#w0  grain()	TMJOVPPP
N#w0  sweet()	LZKPOPPP
N#w0 with unknown3	UNNPPPPP
N#w1  chatter	YJOPOPPP
N#w1  energy	OOPPTQNO
N#w1  food3	KPUPPPPP
N#w1  measure	MPPPPPTP
N#w1  sweet(-	MUOPPPPP
N#w1  unknown3	VKOPPPPP
N#w1size  snack()	SNPPPPPP
N#w2  fruit()	LTOPQPPP
N#w2  meat()	TJSPPPPP
N#w2  nut()	MVOPOPPP
N#w2  sugar()	VJPPPPPP
N#w2  unknown3	RMNPTPPP
N#w3  #w4	UNOOPOOP
N^  #exact	QNPPPTOP
N^  a	NPPPPRPP
N^  alcohol()	RNPPPPPP
N^  alcohol(-	IUPSPOPP
N^  bread()	LWOPPOPP
N^  cured()	MTPPPPPP
N^  drink(-	KXOPPOPP
N^  fish(-	QLSPPPPP
N^  food3	OUOPOOPP
N^  fruit()	TLPPPPPP
N^  meat(-	OTOPPOPP
N^  sandwich()	MTPPPOPP
N^  sauce(-	KVOPPOPP
N^  seller	QUOOONOO
N^  snack()	JVPPPPPP
N^  soup()	KWPPPOPP
N^ with a	TPPPPMPP
Na  alcohol()	MTOPPPPP
Na  alcohol(-	LWNPPPPP
Na  bread()	PMVOOPPP
Na  bread(-	NMUPPPPP
Na  cafe()	PTOPNPPP
Na  cereal()	UJRPPPPP
Na  drink()	PRNPPPPP
Na  drink(-	RSMPOPPP
Na  food1	TNOPOPPP
Na  food3	LPUPQPPP
Na  fruit()	MTQPOPPP
Na  fruit(-	QIUPPPPP
Na  grain()	VLOPPPPP
Na  grain(-	UISPPPPP
Na  meat()	SRKPPPPP
Na  sandwich(-	ONWPMPPP
Na  sauce()	VJPPPPPP
Na  seller	KVPPPPPP
Na  snack()	TKSPPPPP
Na  sweet(-	PUNPOPPP
Na  vegetable()	TOOPOPPP
Nalcohol()  #02size	PPPPPULP
Nalcohol()  alcohol()	PMZPJPPP
Nalcohol()  detail	XOJOPPPP
Nalcohol()  drink()	PKRPSPPP
Nalcohol()  fish(-	POLPUPPP
Nalcohol()  fruit()	PMWPLPPP
Nalcohol()  snack(-	PWOPJPPP
Nalcohol() comma #w0	UPPPPNOP
Nalcohol() comma alcohol()	PLWPNPPP
Nalcohol() with a	UPPPPLPP
Nalcohol() with alcohol()	RJWPNPPP
Nalcohol() with detail	PLVPOPPP
Nalcohol() with drink()	PKYPMPPP
Nalcohol() with drink(-	PHXPOPPP
Nalcohol() with food2	WOMPNPPP
Nalcohol(-  alcohol--	ONNPVPPP
Nalcohol(- and alcohol-)	OMQPUPPP
Nalcohol-)  #02	UPPPOPLP
Nalcohol-)  alcohol()	PMXPKPPP
Nalcohol-)  detail	UMLPSPPP
Nalcohol-)  drink()	POLPVPPP
Nalcohol-)  figure	KPPPUPPP
Nalcohol-)  fruit()	PIVPRPPP
Nalcohol-)  measure	PPPPLPUP
Nalcohol-)  sauce()	POMPTPPP
Nalcohol-) and aunit	UPPPPMOP
Nalcohol-) and drink(-	PMPPSPPP
Nalcohol-) comma food3	OOSPNPPP
Nalcohol-) with alcohol()	PIYPOPPP
Nalcohol-) with food2	SOPPOPPP
Nalcohol-) with food3	VNNPOPPP
Nalcohol-) with fruit()	PIXPPPPP
Nasize  chatter	WLOPOPPP
Nasize  detail	TJRPPPPP
Nasize  dish(-	LUPPPPPP
Naunit  #02	PUPPPLPP
Naunit  alcohol()	LWMPPPPP
Naunit  chatter	UNOPOPPP
Naunit  detail	TQNOOPPP
Naunit  dish(-	MXLPPPPP
Naunit  food2	VQMONOOP
Naunit  grain()	PULPOPPP
Naunit  nut(-	PKVPPPPP
Naunit  snack()	KYOPOPOP
Naunit  spice()	UMNPPPPP
Naunit  sweet()	TOOPOPPP
Naunit  sweet(-	KWOPPPPP
Naunit  vegetable()	TKQPPPPP
Naunit  yogurt()	PSMPPPPP
Naunit with bean()	OLUPPPPP
Nbean()  #02	PPPPPUKP
Nbean()  detail	OQTPLPPP
Nbean()  dish()	PLNPVPPP
Nbean()  dish(-	PJNPXPPP
Nbean()  sauce(-	PMUPNPPP
Nbean()  soup(-	PUPPKPPP
Nbean() and detail	VMNPPPPP
Nbean() comma vegetable()	PKSPRPPP
Nbean() with cheese(-	PUMPOPPP
Nbean() with grain()	PULPOPPP
Nbean() with vegetable(-	PMUPOPPP
Nbean(-  bean-)	PSKPSPPP
Nbean-)  grain()	ORTPLPOP
Nbean-) colon detail	NOVPNPPP
Nbean-) comma detail	OPWPIPPP
Nbean-) comma food2	NOLPWPPP
Nbean-) with bread()	OVNPMPPP
Nbean-) with food2	PPMPTPPP
Nbread()  #0/001	NOOPUPOP
Nbread()  #01	RPPPPHVP
Nbread()  #02	NPPPQLVP
Nbread()  #exact	PPPPPVKP
Nbread()  #w0	OOOPOMVQ
Nbread()  bread()	NKLP\\PPP
Nbread()  bread(-	PMOPTPPP
Nbread()  cafe(-	PXMPLPPP
Nbread()  cheese()	PXNPKPPP
Nbread()  detail	XONPLPPP
Nbread()  dish()	ORPPPPPP
Nbread()  egg()	PVOPKPPP
Nbread()  fat()	PXOPIPPP
Nbread()  food2	NMUPPPPP
Nbread()  fruit()	OVPPKPPP
Nbread()  measure	TOOPSQKO
Nbread()  nut(-	PVNPLPPP
Nbread()  sauce()	PUOPLPPP
Nbread()  spice()	PLWPMPPP
Nbread()  unknown3	YQMPIPPP
Nbread()  vegetable()	PWMPLPPP
Nbread() and detail	RSPPLPPP
Nbread() and sauce(-	PSPPMPPP
Nbread() and vegetable()	PPSPMPPP
Nbread() colon #02	PPPPPLUP
Nbread() comma bread()	SOSPKPPP
Nbread() comma measure	NPNPWNPN
Nbread() with detail	QULPOPPP
Nbread() with food2	OTOPNPPP
Nbread() with meat()	PMUPOPPP
Nbread() with sugar()	NXLPOPPP
Nbread() with unknown3	TPMPPPPP
Nbread(-  bread-)	NPOPUPPP
Nbread-)  #01	PPPPPIWP
Nbread-)  #02	OPPPPG[P
Nbread-)  #exact	PPPPPULO
Nbread-)  cafe(-	PVMPMPPP
Nbread-)  chatter	WOOPKPPP
Nbread-)  detail	QVLPMPPP
Nbread-)  dish(-	PUOPLPPP
Nbread-)  sauce()	PTNPNPPP
Nbread-)  unknown3	JXPPNPPP
Nbread-)  vegetable()	PTOPMPPP
Nbread-) comma chatter	JPVPPPPP
Nbread-) with detail	PPKPUPPP
Nbread-) with fish()	PTLPPPPP
Nbread-) with fruit()	QMNPTPPP
Nbread-) with sauce(-	PSNPOPPP
Nbread-) with sugar()	PVMPNPPP
Nbread-) with sweet(-	PTMPPPPP
Nbread--  bread-)	POWPJPPP
Ncafe()  #02	NPPPRVJP
Ncafe()  #05	VONPNPOP
Ncafe()  #w2	OPUPPNNP
Ncafe()  bean()	ROKPTPPP
Ncafe()  cafe()	PJNPYPPP
Ncafe()  cafe(-	PIOPXPPP
Ncafe()  chatter	QQQPMPPP
Ncafe()  detail	PNWRIPPP
Ncafe()  food1	WPOPKPPP
Ncafe()  fruit()	MTKPTPPP
Ncafe()  measure	PPSPIMXP
Ncafe()  unknown1	VPOPKPPP
Ncafe()  unknown3	UNMROPPP
Ncafe() comma cafe()	PKTPQPPP
Ncafe() with detail	OMYPLPPP
Ncafe() with food2	XLNPNPPP
Ncafe() with milk()	NYMPMPPP
Ncafe() with sugar()	NWPPKPPP
Ncafe-)  #02	PPRPTPJP
Ncafe-)  #03	UPPPOPMP
Ncafe-)  #04	MPUPOPOP
Ncafe-)  #exact	UPPPOOOO
Ncafe-)  #unit	OPWPPLOO
Ncafe-)  #w0	UPOPPOMP
Ncafe-)  bread()	PTPPLPPP
Ncafe-)  cafe()	PIRPVPPP
Ncafe-)  cafe(-	PJOPWPPP
Ncafe-)  chatter	TORPKPPP
Ncafe-)  detail	IL^PNPOP
Ncafe-)  energy	PPPPNOTO
Ncafe-)  measure	QPPPJOWP
Ncafe-)  seller	YMNPMPOP
Ncafe-)  sweet(-	PNWPLPPP
Ncafe-)  unknown1	SPRPLPPP
Ncafe-) and a	XPPPPHPP
Ncafe-) comma cafe(-	PHYPOPPP
Ncafe-) comma detail	NNIP\\PPP
Ncafe-) comma unknown1	UPPPLPPP
Ncafe-) with drink()	PNUPMPPP
Ncafe-) with fruit()	OLUPPPPP
Ncafe-) with milk()	PMTPOPPP
Ncafe-) with sauce()	PMSPPPPP
Ncafe-) with sauce(-	OWMPLPPP
Ncafe-) with unknown3	TNNPPPPP
Ncafe--  cafe-)	PONPTPPP
Ncereal()  cafe()	OLOPWPPP
Ncereal()  chatter	VPRPHPPP
Ncereal()  detail	RRRPJPPP
Ncereal()  milk()	PTMPOPPP
Ncereal()  milk(-	PUNPMPPP
Ncereal()  sweet(-	PLNPVPPP
Ncereal() and milk()	PSPPNPPP
Ncereal() comma cereal(-	PJVPPPPP
Ncereal() comma detail	UPRPJPPP
Ncereal() with detail	OOTPNPPP
Ncereal() with food3	NVMPOPPP
Ncereal() with fruit()	PULPPPPP
Ncereal-)  #02	PPPPPKUP
Ncereal-)  #unit	PPPPPJVP
Ncereal-)  chatter	TPPPMPPP
Ncereal-)  milk(-	PVNPMPPP
Ncereal-) with milk()	OUMPOPPP
Ncereal-) with milk(-	PULPPPPP
Nchatter  #exact	NOOOOSQP
Nchatter  #unit	MNOOPTPS
Nchatter  #w1size	NOPPPUOP
Nchatter  #w5	VOPPPMOO
Nchatter  bean()	PMTOQPPP
Nchatter  bean(-	NNUPPPPP
Nchatter  cafe(-	KTMPTPPP
Nchatter  chatter	MONPZONO
Nchatter  cheese()	JTPOSPPP
Nchatter  detail	NNONZOOO
Nchatter  dish()	OTNOPPPP
Nchatter  egg()	PMTOQPPP
Nchatter  fat()	QMPOSPPP
Nchatter  figure	PNOOUOOO
Nchatter  food1	SNOOUONO
Nchatter  food2	POPPTOOO
Nchatter  grain()	LSSOQOQO
Nchatter  grain(-	OMTPPPPP
Nchatter  milk()	TNSOLPPP
Nchatter  nut(-	LTMSPPPP
Nchatter  other()	PNVPMPPP
Nchatter  potato()	OOPOTPPP
Nchatter  potato(-	TFSPTPPP
Nchatter  sauce()	RNNRQPPP
Nchatter  sauce(-	SJRNSPPP
Nchatter  seller	XNOOOOOO
Nchatter  soup()	KUNSOPPP
Nchatter  spice()	MOPQSPPP
Nchatter  sugar()	RRKQPPPP
Nchatter  unknown2	PNROTOOO
Nchatter colon detail	NSSPMPPP
Nchatter comma #exact	SPPPPKQR
Nchatter comma #unit	OOOOPPUO
Nchatter comma chatter	WONOOOOO
Nchatter comma fish()	KTQPPPPP
Nchatter comma food3	JURPOPPP
Nchatter comma fruit()	OSOPPPPP
Nchatter comma grain()	KUPOOSOP
Nchatter comma sauce()	PJVPPPPP
Nchatter comma unknown3	WLOPPPOP
Nchatter stop #02	LPPPPRSP
Nchatter stop food3	WNMPOPPP
Nchatter stop sweet()	RJPPTPPP
Nchatter with #unit	SOOPPSNN
Nchatter with cafe()	RTJPPPPP
Nchatter with cafe(-	OQQPPPPP
Nchatter with cured()	OMUPPPPP
Nchatter with dish()	OTOPOPPP
Nchatter with egg()	TLNPRPPP
Nchatter with food2	NSSOOOOO
Nchatter with fruit()	QSOOOOPP
Nchatter with grain(-	PLVPPPPP
Nchatter with meat(-	ONNPVPPP
Nchatter with milk()	OLVPPPPP
Nchatter with sandwich()	UOLPPPPP
Nchatter with sauce()	ORMPTPPP
Nchatter with sauce(-	PKUPQPPP
Nchatter with soup(-	OVKPPPPP
Nchatter with spice()	NNWPOPPP
Nchatter with sweet()	POUONPPP
Ncheese()  aunit	PPPPPMTP
Ncheese()  detail	QMNPTPPP
Ncheese()  dish()	PJNPXPPP
Ncheese()  egg()	PMQPRPPP
Ncheese()  egg(-	PKOPWPPP
Ncheese()  food3	MOKPYPPP
Ncheese()  fruit()	PVKPOPPP
Ncheese()  measure	OPRPSONP
Ncheese()  sauce()	POWPJPPP
Ncheese()  unknown3	MOPPUPPP
Ncheese() and dish(-	PLPPTPPP
Ncheese() and fruit()	PLQPTPPP
Ncheese() and vegetable(-	PMOPTPPP
Ncheese() comma #w0	PPPPPOKW
Ncheese() comma chatter	NPUPNPPP
Ncheese() comma cheese()	PNUPMPPP
Ncheese() comma detail	NOVPMPPP
Ncheese() comma vegetable()	PTJPRPPP
Ncheese() with a	JPPPTRPP
Ncheese(-  cheese-)	POJPXPPP
Ncheese-)  chatter	UPPPMPPP
Ncheese-)  cheese(-	PKRPTPPP
Ncheese-)  cured()	PSNPOPPP
Ncheese-)  vegetable()	PVOPKPPP
Ncheese-) with a	MPPPPSPP
Ncured()  #02	PPPPPMTP
Ncured()  #exact	OPPPOLVO
Ncured()  bread(-	PKPPVPPP
Ncured()  detail	LUPPOPPP
Ncured()  dish()	PJPPWPPP
Ncured()  food2	PSRPLPPP
Ncured()  food3	OSVPIPPP
Ncured() and cheese()	PLQPTPPP
Ncured() with a	KPPPPUPP
Ncured() with fruit()	PULPPPPP
Ncured() with measure	MPTPPPPP
Ncured(-  cured-)	ONNPVPPP
Ncured-)  a	NPPPMUPP
Ncured-)  dish(-	PKNPWPPP
Ncured-)  vegetable()	PWMPLPPP
Ncured-) comma detail	PPVPJPPP
Ncured-) comma unknown2	KPUPPPPP
Ndetail  #05	NOOPOPPU
Ndetail  #exact	PPPPPPRO
Ndetail  #w0	LOUPPRQM
Ndetail  a	MOPPQQSP
Ndetail  aunit	OOPPPNUP
Ndetail  bean()	OPJPWPPP
Ndetail  bean(-	OSNPQPPP
Ndetail  bread()	QUNOMPPP
Ndetail  bread(-	NTLPSPPP
Ndetail  cafe()	PLOPUPPP
Ndetail  chatter	NQOPSPPP
Ndetail  cheese()	ORLOUPPP
Ndetail  cheese(-	OKVOQPPP
Ndetail  detail	IQMP[POO
Ndetail  drink()	YNMPLPPP
Ndetail  drink(-	PLOPUPPP
Ndetail  egg()	LTRMRPPP
Ndetail  fat()	NWMPOPPP
Ndetail  fish()	QPJPUPPP
Ndetail  fish(-	OUKPQPPP
Ndetail  food1	MONPWPPP
Ndetail  food2	ITJO\\OOO
Ndetail  food3	JSLPYPPP
Ndetail  fruit()	MMMPZPPP
Ndetail  grain()	NMSOSQPP
Ndetail  measure	NPMPSNTP
Ndetail  meat()	QPHOXPPP
Ndetail  meat(-	PRJPUPPP
Ndetail  milk()	OVMPNPPP
Ndetail  nut()	SPHPWPPP
Ndetail  sauce()	KUNNSPPP
Ndetail  sauce(-	ROJOWPPP
Ndetail  snack()	OLMPXPPP
Ndetail  snack(-	PMMPWPPP
Ndetail  soup()	KTSONPPP
Ndetail  sweet()	IXOPQPPP
Ndetail  unknown3	LMPOYOPP
Ndetail  vegetable()	LOFOaPPP
Ndetail  vegetable(-	OIMP[PPP
Ndetail and chatter	KPRPSPPP
Ndetail and detail	NNMOYPPP
Ndetail colon detail	OOJPYPPP
Ndetail comma #exact	LPPPPPWM
Ndetail comma chatter	NOOPVPPP
Ndetail comma detail	OONPVPOP
Ndetail comma measure	MORPVNON
Ndetail comma sweet()	XHPPPPPP
Ndetail comma vegetable()	PTIPTPPP
Ndetail stop #exact	PPPPPNTO
Ndetail stop detail	PNMPUPPP
Ndetail stop milk()	PKPPUPPP
Ndetail with cheese()	PPLPTPPP
Ndetail with detail	RNNPSPPP
Ndetail with fat()	OPKPXPPP
Ndetail with food3	NOUPOPPP
Ndetail with grain(-	PLUPPPPP
Ndetail with nut()	ONTPOPPP
Ndetail with spice()	NOTPPPPP
Ndetail with unknown3	KOWPPPPP
Ndetail with yogurt()	PJWPPPPP
Ndish()  #02	MPPPSLUP
Ndish()  #03	NPPPNNVP
Ndish()  #05	VPPPNPMP
Ndish()  #exact	RPPPOKUP
Ndish()  #w0	PPUPNMOQ
Ndish()  #w1	LPPPNNWP
Ndish()  #w2	OOPPKSTP
Ndish()  bean()	PMVPNPPP
Ndish()  bean(-	PMWPLPPP
Ndish()  cafe()	PWPPIPPP
Ndish()  chatter	WOQPKPPP
Ndish()  cheese()	PMVPMPPP
Ndish()  cured()	PSSPJPPP
Ndish()  detail	YTLQFPPP
Ndish()  dish()	UQSPGPPP
Ndish()  egg()	PURPIPPP
Ndish()  fish()	NMYPLPPP
Ndish()  food2	TRQPJPPP
Ndish()  fruit()	PUQPKPPP
Ndish()  grain()	TRTPHPPP
Ndish()  measure	TQOPHPUO
Ndish()  meat()	PQVPJPPP
Ndish()  sauce(-	PVOPKPPP
Ndish()  soup()	P^OPDPPP
Ndish()  spice()	PXNPJPPP
Ndish()  unknown2	WPOPJPPP
Ndish()  unknown3	ZOOQHPOP
Ndish()  vegetable()	QUSPGPPP
Ndish()  yogurt()	PWPPJPPP
Ndish() and aunit	NPPPOUNP
Ndish() and detail	MXPPKPPP
Ndish() and dish()	PTPPLPPP
Ndish() and grain()	PUPPKPPP
Ndish() and soup(-	PUPPKPPP
Ndish() and vegetable()	QVMPMPPP
Ndish() colon detail	VONPMPPP
Ndish() colon food3	ONTPOPPP
Ndish() comma chatter	VPMPNPPP
Ndish() comma dish(-	VOKPPPPP
Ndish() comma energy	PPPPONTN
Ndish() comma food1	XONPKPPP
Ndish() comma food3	XOLPMPPP
Ndish() comma sauce(-	PUOPMPPP
Ndish() comma unknown1	JPPPWPPP
Ndish() comma unknown2	TPMPPPPP
Ndish() comma unknown3	UHTPPPPP
Ndish() with a	LPPPOVPP
Ndish() with bean()	OIVPQPPP
Ndish() with chatter	VOMPMPPP
Ndish() with cheese()	QPSPKPPP
Ndish() with dish(-	PKUPQPPP
Ndish() with fish()	OKYPMPPP
Ndish() with fruit()	WNLPPPPP
Ndish() with measure	QONPOTPP
Ndish() with meat()	OKSPSPPP
Ndish() with nut()	PHXPPPPP
Ndish() with nut(-	PVKPPPPP
Ndish() with sweet()	OJWPPPPP
Ndish() with unknown3	LUPPOPPP
Ndish() with vegetable()	ONTPOPPP
Ndish(-  dish--	SMLOWOOO
Ndish(- with dish-)	MKNO\\OOO
Ndish(- with dish--	OSKOWOOO
Ndish-)  #04	SPOPMPQP
Ndish-)  #unit	OPPPPOTN
Ndish-)  bean(-	PVKPOPPP
Ndish-)  bread()	OONPTPPP
Ndish-)  cafe()	PTPPMPPP
Ndish-)  chatter	VTPPHPOP
Ndish-)  cheese()	PPVPJPPP
Ndish-)  detail	UNQQKPPP
Ndish-)  dish(-	SOUPIPPP
Ndish-)  drink()	PUNPMPPP
Ndish-)  figure	UPPPMPPP
Ndish-)  fish()	PNTPNPPP
Ndish-)  fish(-	PLUPOPPP
Ndish-)  food2	[ORPDPPP
Ndish-)  food3	TRRPHPPP
Ndish-)  fruit()	RUKPNPPP
Ndish-)  meat()	OMUPOPPP
Ndish-)  potato()	PTPPLPPP
Ndish-)  sandwich()	OLPPVPPP
Ndish-)  sauce()	QSSPIPPP
Ndish-)  soup()	PLNPVPPP
Ndish-)  sweet()	NPVPLPPP
Ndish-)  unknown1	ZPLPKPPP
Ndish-)  unknown2	YOOPJPPP
Ndish-)  unknown3	[LPOJPPP
Ndish-)  vegetable(-	PRPPNPPP
Ndish-)  yogurt()	PTOPMPPP
Ndish-) and a	LPPPOUPP
Ndish-) and detail	SVNPJPPP
Ndish-) and dish(-	PROPOPPP
Ndish-) colon #02	OPPPPTNP
Ndish-) colon detail	MNZPKPPP
Ndish-) colon food3	OOTPNPPP
Ndish-) colon measure	UPQPNMOP
Ndish-) comma #02	OPPPPUNP
Ndish-) comma a	OPPPOMVP
Ndish-) comma chatter	YPMPKPPP
Ndish-) comma dish(-	PLVPNPPP
Ndish-) comma food2	TORPKPPP
Ndish-) comma meat()	PTLPQPPP
Ndish-) comma sauce()	WLPPNPPP
Ndish-) comma sweet()	PWLPMPPP
Ndish-) comma unknown2	WPKPOPPP
Ndish-) comma vegetable(-	PMSPPPPP
Ndish-) stop detail	SPOPOPPP
Ndish-) with #unit	NPPPPUMP
Ndish-) with bean()	OLUPPPPP
Ndish-) with chatter	YNMOOOOO
Ndish-) with cheese()	PLTPQPPP
Ndish-) with dish()	ONTPOPPP
Ndish-) with fish()	PKSPSPPP
Ndish-) with food2	MUTPLOPP
Ndish-) with measure	SPPPNPPP
Ndish-) with meat()	OOVPMPPP
Ndish-) with nut()	PSOPOPPP
Ndish-) with nut(-	PKUPPPPP
Ndish-) with soup()	PKUPPPPP
Ndish-) with spice()	SRLPPPPP
Ndish-) with vegetable(-	PUKPPPPP
Ndish--  dish--	OUNOPPOP
Ndish-- and dish-)	PNPPSPPP
Ndrink()  cheese()	PUOPLPPP
Ndrink()  drink(-	PKOPWPPP
Ndrink()  food1	NOVPMPPP
Ndrink()  food2	OOMPUPPP
Ndrink()  fruit()	PKUPPPPP
Ndrink()  measure	NPRPOPSO
Ndrink()  meat()	PKOPVPPP
Ndrink()  nut()	PNVPLPPP
Ndrink()  snack()	PLPPTPPP
Ndrink()  sweet()	PPTPLPPP
Ndrink()  unknown3	MMRPUPPP
Ndrink() and a	UPPPPLPP
Ndrink-)  detail	OOMQTPPP
Ndrink-)  food2	OOLPVPPP
Ndrink-)  fruit()	PKTPQPPP
Ndrink-)  measure	PPSPKPSP
Ndrink-)  vegetable()	SKUPNPPP
Ndrink-) and a	TPPPPLPP
Ndrink-) comma drink()	PMTPOPPP
Ndrink-) comma unknown2	UPKPPPPP
Ndrink-) with fruit()	PLTPPPPP
Negg()  #01	PPPPPLUP
Negg()  #exact	SPPPPVHP
Negg()  #w0	OPPPTQLO
Negg()  bread()	PLNPVPPP
Negg()  cafe(-	PVOPKPPP
Negg()  chatter	RPOPPPPP
Negg()  detail	LLWPSPPP
Negg()  egg(-	PMLPXPPP
Negg()  meat()	SRUPGPPP
Negg() with detail	TLNPSPPP
Negg(-  egg-)	QNNOUOOO
Negg-)  bread()	PTOPMPPP
Negg-)  detail	TRLPOPPP
Negg-)  food3	VMOPNPPP
Negg-) with sauce(-	PPLPUPPP
Negg-) with vegetable()	QSLPPPPP
Nenergy  #exact	UPPPPKPP
Nenergy  aunit	TPPPPPLP
Nenergy  sweet()	LTMPSPPP
Nenergy  unknown3	ULPPPPPP
Nenergy line food3	VNNPOPPP
Nfat()  #unit	PPPPPMSP
Nfat()  chatter	SPPPNPPP
Nfat()  food2	SRSPHPPP
Nfat() comma detail	PPUPKPPP
Nfat() comma nut()	PMOPTPPP
Nfigure  chatter	LPQOUPPP
Nfigure  figure	KUPPPPPP
Nfigure  food3	ZLMOOPPP
Nfigure  measure	IPUPOSQP
Nfish()  #exact	PPPPPLVO
Nfish()  #w2	PPPPUONP
Nfish()  bean()	OUQPKPPP
Nfish()  bread()	PSOPNPPP
Nfish()  chatter	NNPPTPPP
Nfish()  detail	SPSNLPPP
Nfish()  dish()	PLKPYPPP
Nfish()  dish(-	PLOPUPPP
Nfish()  fish()	OOWPKPPP
Nfish()  grain()	PUPPLPPP
Nfish()  measure	QPOPXMMP
Nfish()  meat()	POVPKPPP
Nfish()  potato()	PUKPOPPP
Nfish()  sauce()	POKPVPPP
Nfish()  sauce(-	OSOPOPPP
Nfish()  snack()	PLPPTPPP
Nfish()  unknown2	KPOPVPPP
Nfish()  unknown3	MOQPTPPP
Nfish() and sauce(-	PKPPUPPP
Nfish() and vegetable()	PJSPSPPP
Nfish() comma detail	KPXPNPPP
Nfish() comma unknown2	KPUPPPPP
Nfish() comma vegetable()	PUNPMPPP
Nfish() with a	LPPPSRPP
Nfish() with aunit	TPPPPLPP
Nfish() with grain()	OVLPOPPP
Nfish() with spice()	POKPVPPP
Nfish() with unknown3	KOVPPPPP
Nfish() with vegetable()	OUNPOPPP
Nfish-)  detail	WQMPLPPP
Nfish-)  dish(-	PUMPNPPP
Nfish-)  drink(-	PTOPMPPP
Nfish-)  potato()	PVOPKPPP
Nfish-)  vegetable()	PYNPIPPP
Nfish-) comma detail	RPNPQPPP
Nfish-) comma snack()	PJVPPPPP
Nfish-) with grain()	PTNPOPPP
Nfish-- with fish-)	PNLPWPPP
Nfood1  #02	TPPPPNNP
Nfood1  chatter	LNOPXPPP
Nfood1  cheese()	QPKPUPPP
Nfood1  detail	OLMPXPPP
Nfood1  food2	QNOOTPPP
Nfood1  fruit()	MSKPUPPP
Nfood1  measure	TOPPQKRP
Nfood1  unknown2	LPOPVPPP
Nfood1  unknown3	KROPUPPP
Nfood1 comma detail	MSOTMPPP
Nfood2  #exact	QPPPNMUO
Nfood2  bread()	OOMPVPPP
Nfood2  bread(-	PUOPNPPP
Nfood2  chatter	OONPUPPP
Nfood2  detail	TLOPQPPP
Nfood2  dish()	RPVPIPPP
Nfood2  fish()	RNQPPPPP
Nfood2  food1	PNOPUOOP
Nfood2  food2	LOMOZPOP
Nfood2  food3	MPPPUPPP
Nfood2  measure	QQNPXMMO
Nfood2  milk()	POMPTPPP
Nfood2  sauce()	PTWPFPPP
Nfood2  sweet()	MQMPVPPP
Nfood2  sweet(-	PMPPTPPP
Nfood2  unknown1	OOPPSPPP
Nfood2  unknown2	MOOPUPPP
Nfood2  vegetable()	LTPPQPPP
Nfood2  vegetable(-	POVPLPPP
Nfood2 and drink()	PMNPUPPP
Nfood2 and food2	MMVPQPPP
Nfood2 and vegetable()	QKPPUPPP
Nfood2 colon food2	QOLPUPPP
Nfood2 comma #02	RPPPPKSP
Nfood2 comma #unit	PPPPPPVK
Nfood2 comma food1	IPRPVPPP
Nfood2 comma food2	RNMPUPPP
Nfood2 comma food3	NNNPWPPP
Nfood2 comma unknown2	KRTPOPPP
Nfood2 comma vegetable()	PKOPUPPP
Nfood2 with detail	NVNPNPPP
Nfood2 with food2	OONOVPPP
Nfood2 with unknown2	MORPRPPP
Nfood3  #01	QPPPRSJP
Nfood3  #02	OPRPTNLP
Nfood3  #03	TPPPPONP
Nfood3  #05	PPOPUOOO
Nfood3  #unit	TORPOITO
Nfood3  #w2	POPPVMOP
Nfood3  bean()	PPKPUPPP
Nfood3  cafe(-	PKOPVPPP
Nfood3  cured()	RKPSOPPP
Nfood3  detail	QLMOWPPP
Nfood3  dish()	VKOPQPPP
Nfood3  egg()	NSLPTPPP
Nfood3  fat()	PTQPKPPP
Nfood3  food2	QMKPXPOP
Nfood3  food3	PNKOYOOO
Nfood3  fruit()	SPKPSPPP
Nfood3  measure	OPPPTRKO
Nfood3  meat()	NOSPPPPP
Nfood3  nut()	QNYPHPPP
Nfood3  nut(-	PMOPTPPP
Nfood3  soup(-	NLTPRPPP
Nfood3  unknown3	KLOP\\PPP
Nfood3 colon #01	PPPPULOP
Nfood3 colon food3	OOKPYPPP
Nfood3 comma fruit()	PKRPTPPP
Nfood3 with drink(-	PJVPPPPP
Nfood3 with fruit()	PKVPPPPP
Nfruit()  #02	TPPPNMQP
Nfruit()  #03	MPPPNVPP
Nfruit()  #04	RPOPLQRP
Nfruit()  #exact	MPPPNTUM
Nfruit()  #w2	NPPPPNUP
Nfruit()  alcohol()	RJMPWPPP
Nfruit()  alcohol(-	PIPPWPPP
Nfruit()  bread()	PKNPVPPP
Nfruit()  cafe()	OROPOPPP
Nfruit()  cheese()	PSPPMPPP
Nfruit()  cheese(-	PUPPKPPP
Nfruit()  detail	YPLPMPPP
Nfruit()  dish()	OLPPVPPP
Nfruit()  drink()	PLHP]PPP
Nfruit()  energy	PPPPORLS
Nfruit()  figure	VOPPKPPP
Nfruit()  food1	UPPPLPPP
Nfruit()  food2	OOOOUPOP
Nfruit()  food3	NSJPVPPP
Nfruit()  measure	PPQPSOMP
Nfruit()  nut(-	PVMPMPPP
Nfruit()  potato(-	PUOPLPPP
Nfruit()  sauce()	PMGP\\PPP
Nfruit()  snack()	PVPPKPPP
Nfruit()  snack(-	PVKPOPPP
Nfruit()  spice()	PNNPUPPP
Nfruit()  sugar()	PPKPVPPP
Nfruit()  sweet()	NOJPYPPP
Nfruit()  unknown1	TOOPOOPP
Nfruit()  unknown3	POMPVPPP
Nfruit()  yogurt()	PWMPLPPP
Nfruit() and a	TPPPPMPP
Nfruit() and fruit()	RJPPUPPP
Nfruit() and spice()	RMLPVPPP
Nfruit() and unknown3	TNPPOPPP
Nfruit() and yogurt()	PRQPNPPP
Nfruit() colon #01	MPPPONVP
Nfruit() colon #exact	PPPPPPUL
Nfruit() comma #unit	PPPPPPLU
Nfruit() comma a	VPPPOLOP
Nfruit() comma chatter	[PJPLPPP
Nfruit() comma detail	VORPIPPP
Nfruit() comma energy	PPPPPTMP
Nfruit() comma food1	XPOPJPPP
Nfruit() comma food2	ROVPJPPP
Nfruit() comma food3	OOMPUPPP
Nfruit() comma fruit()	VPKPOPPP
Nfruit() comma measure	ROMPNQVL
Nfruit() comma unknown1	TPPPMPPP
Nfruit() comma unknown2	XOJPOPPP
Nfruit() comma unknown3	TISPPPPP
Nfruit() with chatter	SORPLPPP
Nfruit() with food2	OUMPOPPP
Nfruit() with fruit()	VPKPOPPP
Nfruit(-  fruit-)	NMNPYPPP
Nfruit-)  drink(-	PWOPJPPP
Nfruit-)  fruit()	PJUPRPPP
Nfruit-) with drink()	PNUPMPPP
Ngrain()  #exact	RPPPONMT
Ngrain()  #w0	OPRPSKTM
Ngrain()  #w1	NPPPPRMT
Ngrain()  alcohol()	POLPUPPP
Ngrain()  bean()	PTPPLPPP
Ngrain()  bread()	PNJPXPPP
Ngrain()  chatter	YORPGPPP
Ngrain()  detail	RSSPJPPP
Ngrain()  dish(-	RVMPKPPP
Ngrain()  fish()	PSSPKPPP
Ngrain()  food1	VPPPJPPP
Ngrain()  food3	QTPPKPPP
Ngrain()  fruit()	PNTPNPPP
Ngrain()  grain()	POIPYQOP
Ngrain()  measure	NPPPSONQ
Ngrain()  meat(-	POSPNPPP
Ngrain()  milk()	PLMPWPPP
Ngrain()  sauce()	PXTPEPPP
Ngrain()  sauce(-	PUOPLPPP
Ngrain()  soup(-	PTPPMPPP
Ngrain()  unknown2	WONPMPPP
Ngrain()  unknown3	QSPPMPPP
Ngrain()  vegetable()	OWOPKPPP
Ngrain() and sauce()	PNTPNPPP
Ngrain() comma detail	RORPMPPP
Ngrain() comma sauce()	PUKPPPPP
Ngrain() stop measure	PPOPPOLW
Ngrain() with a	TPPPPMPP
Ngrain() with fish()	PUKPPPPP
Ngrain() with fruit()	PLOPUPPP
Ngrain() with grain()	PMUPNPPP
Ngrain() with sweet()	UNOPOPPP
Ngrain() with vegetable(-	PJWPOPPP
Ngrain(-  grain-)	PPJPWRPP
Ngrain-)  #01	PPPPPKUP
Ngrain-)  #unit	PPPPPMVN
Ngrain-)  #w1	LPPPPPTP
Ngrain-)  cured()	PMLPVPPP
Ngrain-)  detail	MVQPLPPP
Ngrain-)  meat()	PVKPOPPP
Ngrain-)  meat(-	PUOPLPPP
Ngrain-)  unknown3	MQPPSPPP
Ngrain-)  vegetable()	PQQPNPPP
Ngrain-) comma #unit	PPPPPPLU
Ngrain-) with sauce(-	PNLPVPPP
Ngrain-) with vegetable()	PNKPWPPP
Nmeasure  #03	NPOPWOMP
Nmeasure  #w1	UPPPPNNP
Nmeasure  alcohol()	OVMOPPPP
Nmeasure  bread()	LTORPPPP
Nmeasure  cafe()	TIUPPPPP
Nmeasure  dish(-	NMVPPPPP
Nmeasure  drink()	OUMPNPPP
Nmeasure  energy	NPPPPOSQ
Nmeasure  food2	MQUOOPPP
Nmeasure  food3	LXMPOPPP
Nmeasure  grain()	OMPOOQSR
Nmeasure  measure	QPNOMOST
Nmeasure  sauce()	LSROQPPP
Nmeasure  snack()	QSRPJPPP
Nmeasure  spice()	PSTPIPPP
Nmeasure  sweet()	RPSOLOPP
Nmeasure  unknown3	MPMPWPPP
Nmeasure comma food2	NPUPMPPP
Nmeasure with cheese()	PKVPOPPP
Nmeasure with spice()	PKUPPPPP
Nmeat()  #unit	PPPPPNTP
Nmeat()  bean(-	PHPPXPPP
Nmeat()  bread()	POLPVPPP
Nmeat()  bread(-	PTMPOPPP
Nmeat()  cafe(-	PUMPNPPP
Nmeat()  dish()	QMJPXPPP
Nmeat()  fish()	PPVPJPPP
Nmeat()  grain()	PVPPLPPP
Nmeat()  grain(-	PWPPIPPP
Nmeat()  meat()	PPLPUPPP
Nmeat()  potato()	PWPPIPPP
Nmeat()  sauce()	RNNPRPPP
Nmeat()  soup()	PKLPYPPP
Nmeat()  soup(-	PMPPSPPP
Nmeat()  unknown2	KPOPVPPP
Nmeat()  unknown3	KPUPQPPP
Nmeat()  vegetable()	OPSPNPPP
Nmeat() and chatter	WOLPOPPP
Nmeat() and cheese()	PLPPUPPP
Nmeat() and dish(-	PJQPTPPP
Nmeat() and food2	LMTOUPPP
Nmeat() and meat()	PNKPWPPP
Nmeat() and vegetable()	PLNPWPPP
Nmeat() and vegetable(-	PVOPLPPP
Nmeat() comma chatter	RPKPSPPP
Nmeat() comma detail	OOLQUPPP
Nmeat() comma food3	OPYPJPPP
Nmeat() comma meat()	QMSPOPPP
Nmeat() comma unknown3	RLSPPPPP
Nmeat() comma vegetable()	OKTOSPPP
Nmeat() with food3	NMVPOPPP
Nmeat() with vegetable()	PTKPRPPP
Nmeat-)  #01	PPPPOJWP
Nmeat-)  #02	PPPPOF[P
Nmeat-)  #unit	PPPPPLTP
Nmeat-)  #w0	OPPPNOVN
Nmeat-)  bean(-	PVNPKPPP
Nmeat-)  detail	ROXPHPPP
Nmeat-)  dish(-	PJOPWPPP
Nmeat-)  food2	NOPPTPPP
Nmeat-)  meat()	PNKPWPPP
Nmeat-)  sandwich()	PMOPTPPP
Nmeat-)  seller	LPPPTPPP
Nmeat-)  unknown1	VPOPLPPP
Nmeat-)  vegetable()	PYOPIPPP
Nmeat-)  vegetable(-	PXNPJPPP
Nmeat-) and sauce()	PLPPUPPP
Nmeat-) comma chatter	MPVPNPPP
Nmeat-) comma detail	OPVOLPPP
Nmeat-) comma unknown1	TPPPMPPP
Nmeat-) with potato()	PUKPPPPP
Nmilk()  #exact	PPPPPPQP
Nmilk()  chatter	UPOPLPPP
Nmilk()  fruit()	PSSPJPPP
Nmilk() comma #exact	PPPPPLUP
Nmilk-)  cafe()	PKOPVPPP
Nmilk-)  cafe(-	PMPPTPPP
Nmilk-)  sugar()	PYMPKPPP
Nmilk-)  yogurt()	PNPPRPPP
Nmilk-) and sugar(-	PVJPPPPP
Nmilk-) colon detail	OOMPUPPP
Nmilk-) comma measure	OPLPVPOP
Nnut()  bean(-	PMNPUPPP
Nnut()  dish()	PNLPWPPP
Nnut()  dish(-	PMNPUPPP
Nnut()  food2	OOLPUPPP
Nnut()  fruit()	PRSPKPPP
Nnut()  sauce()	POJPWPPP
Nnut()  soup()	PPLPTPPP
Nnut()  spice(-	POUPLPPP
Nnut()  sweet()	OOKPXPPP
Nnut()  vegetable()	PLMPWPPP
Nnut() comma chatter	LPSPRPPP
Nnut() comma nut(-	PLUPPPPP
Nnut() line fruit()	PMSPPPPP
Nnut(-  nut-)	ROJPWPPP
Nnut-)  cafe(-	PTPPLPPP
Nnut-)  food2	NPMPVPPP
Nnut-)  nut()	PLVPNPPP
Nnut-)  sweet(-	PNOPTPPP
Nnut-)  unknown3	LTSPMPPP
Nnut-) comma unknown1	KPPPVPPP
Npotato()  #exact	PPPPPLUP
Npotato()  bean(-	PSKPRPPP
Npotato()  chatter	WPOPKPPP
Npotato()  dish()	PJOPWPPP
Npotato()  energy	PPPPPPKU
Npotato()  food3	PUQPJPPP
Npotato()  sauce()	PVNPMPPP
Npotato()  sauce(-	PUOPLPPP
Npotato()  soup(-	PKOPUPPP
Npotato()  sweet()	PPKPUPPP
Npotato()  vegetable()	PRQPMPPP
Npotato()  yogurt()	PNTPNPPP
Npotato() line dish()	PTMPPPPP
Npotato-)  bean()	PTNPNPPP
Npotato-)  dish(-	PVNPLPPP
Npotato-) comma chatter	MPNPVPPP
Npotato-) comma detail	RPIPUPPP
Npotato-) comma vegetable()	PSMPPPPP
Npotato-) with cheese()	PNNPTPPP
Npowder()  chatter	MPOPUPPP
Npowder()  detail	MOOPVPPP
Nsandwich()  bread()	PMLPWPPP
Nsandwich()  bread(-	POTPMPPP
Nsandwich()  cafe()	PTPPLPPP
Nsandwich()  cured(-	PMVPMPPP
Nsandwich()  detail	VPPPIPPP
Nsandwich()  drink(-	PTPPLPPP
Nsandwich()  measure	RPQPJUNP
Nsandwich()  meat()	PRQPMPPP
Nsandwich()  potato(-	PUOPLPPP
Nsandwich()  unknown3	QNRRLPPP
Nsandwich()  vegetable()	PMSPPPPP
Nsandwich() and drink(-	PTPPLPPP
Nsandwich() comma food2	NRKPUPPP
Nsandwich() with bean(-	PKUPPPPP
Nsandwich() with bread(-	PPKPUPPP
Nsandwich() with detail	QOLPTPPP
Nsandwich() with food2	ORKPTPPP
Nsandwich() with meat()	PKWPOPPP
Nsandwich() with vegetable()	SKSPOPPP
Nsandwich(-  sandwich--	QNQOROOP
Nsandwich-)  bread()	PLLPXPPP
Nsandwich-)  cafe(-	PWPPJPPP
Nsandwich-)  cured()	PMWPLPPP
Nsandwich-)  egg()	PMUPNPPP
Nsandwich-)  food3	ONWPLPPP
Nsandwich-)  fruit()	OYKPMPPP
Nsandwich-)  measure	SPOPPVIP
Nsandwich-)  meat(-	PMUPNPPP
Nsandwich-)  sauce()	PULPOPPP
Nsandwich-)  snack(-	PSOPOPPP
Nsandwich-)  unknown1	OPUPMPPP
Nsandwich-)  unknown2	UPOPLPPP
Nsandwich-)  unknown3	UPNPMPPP
Nsandwich-) and detail	NUOPNPPP
Nsandwich-) colon chatter	SPQPMPPP
Nsandwich-) comma #w0	NPOPOPWM
Nsandwich-) comma cheese(-	PKPPVPPP
Nsandwich-) comma dish()	PTOPNPPP
Nsandwich-) comma unknown1	SPPPNPPP
Nsandwich-) comma unknown3	JTSPPPPP
Nsandwich-) with aunit	UPPPPLPP
Nsandwich-) with bread()	PNXPLPPP
Nsandwich-) with cured(-	PLTPPPPP
Nsandwich-) with dish()	PMTPPPPP
Nsandwich-) with fish(-	POQPPPPP
Nsandwich-) with food3	TMOPPPPP
Nsandwich-) with sauce()	PHYPPPPP
Nsandwich-) with sweet()	PNNPUPPP
Nsandwich--  sandwich-)	QNKPVPPP
Nsauce()  #01	PPPPPTLP
Nsauce()  #02	PPPPPTLP
Nsauce()  #exact	PPPPPQMR
Nsauce()  fruit()	PWNPKPPP
Nsauce()  grain()	PKNPWPPP
Nsauce()  meat()	PQEPZPPP
Nsauce()  meat(-	PNNPTPPP
Nsauce()  milk(-	PMVPNPPP
Nsauce()  nut()	PNLPVPPP
Nsauce()  sauce()	PQLPTPPP
Nsauce()  soup()	PPJPVPPP
Nsauce()  spice()	PPUPKPPP
Nsauce()  sweet()	PQMPSPPP
Nsauce()  vegetable(-	PTQPKPPP
Nsauce() and a	LPPPPTPP
Nsauce() and aunit	LPPPPUPP
Nsauce() and sweet()	OKTSPPPP
Nsauce() comma #unit	SPPPPPKR
Nsauce() comma chatter	OPMPUPPP
Nsauce() with a	NPPPOTPP
Nsauce() with dish(-	PTJPSPPP
Nsauce-)  #unit	PPPPPSIU
Nsauce-)  bread()	PMPPTPPP
Nsauce-)  chatter	QRPPNPPP
Nsauce-)  drink()	PTPPLPPP
Nsauce-)  meat()	PPKPUPPP
Nsauce-)  unknown3	JTPPRPPP
Nsauce-) and measure	OUPPPNOP
Nsauce-) and vegetable()	PLKPXPPP
Nsauce-) comma #unit	PPPPPOKW
Nsauce-) comma chatter	LPSPRPPP
Nsauce-) comma drink()	OVKPPPPP
Nsauce-) with a	UPPPOLPP
Nseller  #03	LPPPORTP
Nseller  #04	MPPPVPOP
Nseller  #05	NOOOWOOO
Nseller  #unit	MPPPVQMP
Nseller  #w0	MPPPPLWP
Nseller  bread()	PPWPJPPP
Nseller  cafe()	PMOPTPPP
Nseller  cafe(-	PMSPPPPP
Nseller  chatter	IOOPYPPP
Nseller  detail	LKIP\`PPP
Nseller  dish(-	OLNPWPPP
Nseller  figure	LPPPUPPP
Nseller  food1	KOPPVPPP
Nseller  food2	KNMPZPPP
Nseller  food3	MJPPYPPP
Nseller  fruit()	POOPRPPP
Nseller  measure	JNOP]QKP
Nseller  meat(-	PMLPWPPP
Nseller  sandwich(-	PLOPVPPP
Nseller  sauce()	OONPUPPP
Nseller  sauce(-	PLPPTPPP
Nseller  sweet()	NONPVPPP
Nseller  sweet(-	PKQPVPPP
Nseller  unknown1	HPPPYPPP
Nseller  unknown2	KPPPUPPP
Nseller  unknown3	JMOP[PPP
Nseller  vegetable(-	PKPPVPPP
Nshake()  #exact	OPPPTQLP
Nshake()  cafe(-	PNWPKPPP
Nshake()  food2	VPOPKPPP
Nshake()  fruit()	PMVPMPPP
Nshake() with milk()	PLTPPPPP
Nshake-)  #exact	OPPPVNNO
Nshake-)  cafe(-	PJVPPPPP
Nshake-)  food2	RPTPJPPP
Nshake-)  sweet()	OOXPIPPP
Nshake-) comma detail	OPJPXPPP
Nshake-) comma sweet()	ONTPOPPP
Nshake-) with measure	OPMPUOPP
Nsnack()  #03	NPPPOOTP
Nsnack()  chatter	RQRPKPPP
Nsnack()  dish()	OOXPKPPP
Nsnack()  fish()	PWOPJPPP
Nsnack()  food1	NSSPMPPP
Nsnack()  meat()	OOTPNPPP
Nsnack()  soup(-	PMUPNPPP
Nsnack()  spice()	PMWPLPPP
Nsnack()  sweet()	OSSPKPPP
Nsnack()  unknown3	JSQPQPPP
Nsnack()  yogurt()	PUOPLPPP
Nsnack() and cheese()	PVPPKPPP
Nsnack-)  cafe(-	PRPPNPPP
Nsnack-)  chatter	VPOPLPPP
Nsnack-)  detail	MOQPSPPP
Nsnack-)  measure	POPPLOVP
Nsnack-)  meat()	PMXPKPPP
Nsnack-)  sauce()	RVPPIPPP
Nsnack-)  snack(-	PKPPVPPP
Nsnack-) comma detail	PPLPUPPP
Nsnack-) with nut(-	PULPPPPP
Nsnack-) with sauce()	PUMPOPPP
Nsnack--  snack-)	PONPTPPP
Nsoup()  #unit	PPPPPVKP
Nsoup()  chatter	YPOPHPPP
Nsoup()  detail	RRUPHPPP
Nsoup()  dish()	PUOPKPPP
Nsoup()  food3	TOQPLPPP
Nsoup()  grain()	SRRPJPPP
Nsoup()  measure	QPUPIQQP
Nsoup()  meat()	PQWPHPPP
Nsoup()  soup()	WQMRHPPP
Nsoup()  unknown1	VPOPKPPP
Nsoup()  unknown3	SPRSGPPP
Nsoup()  vegetable()	PSUPHPPP
Nsoup() comma soup(-	PIXPPPPP
Nsoup() comma vegetable()	SSLPNPPP
Nsoup() stop detail	UPOPMPPP
Nsoup() with bean()	PLUPOPPP
Nsoup() with fish()	PJXPOPPP
Nsoup() with measure	NPNPPUPP
Nsoup() with soup(-	PUKPPPPP
Nsoup() with vegetable()	PSNPOPPP
Nsoup(-  soup--	OONOWPOP
Nsoup-)  #01	PPPPPYHP
Nsoup-)  #02	RPPPPSLP
Nsoup-)  #w0	QPMPPWNN
Nsoup-)  bread()	PYNPJPPP
Nsoup-)  cafe(-	PSOPNPPP
Nsoup-)  chatter	TOTPIPPP
Nsoup-)  dish()	PMVPNPPP
Nsoup-)  grain()	PNSPLPRP
Nsoup-)  measure	QPQPIOVP
Nsoup-)  meat(-	PJWPOPPP
Nsoup-)  soup()	MMQPUPPP
Nsoup-)  spice()	NOVPMPPP
Nsoup-) and aunit	XPPPPHPP
Nsoup-) comma chatter	UPNPMPPP
Nsoup-) with detail	OQRPOPPP
Nsoup-) with dish()	PLUPPPPP
Nsoup-) with fish(-	PLTPPPPP
Nsoup-) with meat(-	PLTPPPPP
Nsoup-) with soup()	MNVPOPPP
Nsoup-) with sweet()	PKUPPPPP
Nsoup-) with vegetable()	ONTPOPPP
Nspice()  bean()	PPKPUPPP
Nspice()  cafe()	OLPPVPPP
Nspice()  cafe(-	PKPPVPPP
Nspice()  drink()	QLNPUPPP
Nspice()  grain()	PLNPVPPP
Nspice()  measure	PPLPWOMR
Nspice()  meat()	QOEP[PPP
Nspice()  meat(-	PMNPUPPP
Nspice()  sauce()	PMGP\\PPP
Nspice()  sweet()	PNJPWPPP
Nspice() and food2	TNPPOPPP
Nspice() comma chatter	MPSPPPPP
Nspice() comma detail	PPUPLPPP
Nspice-)  alcohol()	PNMPTPPP
Nspice-)  cafe()	PMPPTPPP
Nsugar()  bread()	PJPPVPPP
Nsugar()  detail	NLPURPPP
Nsugar()  fat()	PMNPUPPP
Nsugar()  food2	ONKPXPPP
Nsugar()  sauce()	PMKPWPPP
Nsugar()  sweet()	TMRPMPPP
Nsugar() and sugar(-	PLMPWPPP
Nsugar() with a	LPPPVMPP
Nsugar() with sweet()	UNOPNPPP
Nsugar-)  cafe(-	PJPPVPPP
Nsugar-)  detail	QQLPSPPP
Nsugar-)  food3	RUKPNPPP
Nsugar-)  spice()	POMPTPPP
Nsweet()  #01	PPPPPKVP
Nsweet()  #exact	QPPPQJTO
Nsweet()  #unit	OPPPOJZO
Nsweet()  a	SPPPONPP
Nsweet()  bean()	PMNPUPPP
Nsweet()  cafe(-	PJLPZPPP
Nsweet()  chatter	WOOPLPPP
Nsweet()  cheese()	PRLPRPPP
Nsweet()  detail	UNOPOPPP
Nsweet()  egg(-	PNVPLPPP
Nsweet()  energy	PPPPOPVK
Nsweet()  fruit()	PHYPOPPP
Nsweet()  milk()	PUOPLPPP
Nsweet()  snack(-	PLNPWPPP
Nsweet()  sugar()	PPUPLPPP
Nsweet()  sweet(-	PITPTPPP
Nsweet()  unknown1	WOOPKPPP
Nsweet()  unknown2	UONPOPPP
Nsweet()  yogurt()	PKPPUPPP
Nsweet() and cafe()	OTPPMPPP
Nsweet() and detail	NQKPVPPP
Nsweet() and spice()	PPMPSPPP
Nsweet() and vegetable()	PULPOPPP
Nsweet() comma bean()	PMMPVPPP
Nsweet() comma bread()	PMUPNPPP
Nsweet() comma detail	RNGPZPPP
Nsweet() comma food1	MONPVPPP
Nsweet() comma measure	SPRPNMQO
Nsweet() comma nut()	PJSPTPPP
Nsweet() comma sugar(-	SLSPNPPP
Nsweet() comma sweet()	RMQPPPPP
Nsweet() with food2	QNTPMPPP
Nsweet() with fruit()	SUJPNPPP
Nsweet() with spice()	ULOPPPPP
Nsweet() with sugar()	NNUPOPPP
Nsweet() with sugar(-	PSJPTPPP
Nsweet() with sweet(-	PIWPPPPP
Nsweet() with vegetable(-	PVJPPPPP
Nsweet(-  sweet--	ONNOXOOO
Nsweet(- and sweet-)	QLLOZOOO
Nsweet-)  #01	OPPPOJXP
Nsweet-)  #02	WPPPQNLP
Nsweet-)  #unit	PPPPPKWO
Nsweet-)  chatter	_OOPCPPP
Nsweet-)  detail	ROTPLPPP
Nsweet-)  food1	VPQPIPPP
Nsweet-)  food2	UPOPLPPP
Nsweet-)  food3	UMUPIPPP
Nsweet-)  fruit()	OLXPMPPP
Nsweet-)  fruit(-	PVKPOPPP
Nsweet-)  measure	MOSPRPPO
Nsweet-)  nut()	OKXPNPPP
Nsweet-)  potato()	PIRPUPPP
Nsweet-)  sauce()	PJSPTPPP
Nsweet-)  sauce(-	PMOPUPPP
Nsweet-)  sugar()	PMSPQPPP
Nsweet-)  sugar(-	PKUPPPPP
Nsweet-)  sweet()	OKQPVPPP
Nsweet-)  sweet(-	QJTPQPPP
Nsweet-)  unknown3	ZNNPKPPP
Nsweet-)  vegetable()	SKTPOPPP
Nsweet-)  yogurt()	PLWPMPPP
Nsweet-) comma #unit	PPPPPOUM
Nsweet-) comma #w1	TPPPPMOP
Nsweet-) comma bread(-	PKVPPPPP
Nsweet-) comma chatter	VOMPOPPP
Nsweet-) comma measure	PPOPNPVO
Nsweet-) comma sweet()	OLQPUPPP
Nsweet-) with aunit	OPPPPRPP
Nsweet-) with cafe(-	PSNPPPPP
Nsweet-) with food1	LTOPRPPP
Nsweet-) with fruit()	OKVPPPPP
Nsweet-) with nut()	PKUPPPPP
Nsweet-) with sweet(-	PXIPOPPP
Nunknown1  #01	SPPOWKLP
Nunknown1  #02	QPPOUNLP
Nunknown1  #w2	QPPPPUKP
Nunknown1  a	VPPPRIPP
Nunknown1  bread()	NNMURPPP
Nunknown1  chatter	JOPSUPPP
Nunknown1  cheese()	MRLTRPPP
Nunknown1  cheese(-	PPMTPPPP
Nunknown1  cured()	UNLRPPPP
Nunknown1  detail	NOKWQPPP
Nunknown1  drink(-	ULPOPPPP
Nunknown1  fat()	INPXRPPP
Nunknown1  fish()	TPONPPPP
Nunknown1  fish(-	PPKVPPPP
Nunknown1  food2	LONYPPPP
Nunknown1  food3	JOOYPPPP
Nunknown1  fruit()	WOPMNPPP
Nunknown1  grain()	RNNRPPPP
Nunknown1  measure	QRORRLPP
Nunknown1  sauce()	KNNWSPPP
Nunknown1  sauce(-	NLMZOPPP
Nunknown1  snack()	SKOTPPPP
Nunknown1  sugar()	NNNUQPPP
Nunknown1  sugar(-	ONOTPPPP
Nunknown1  unknown3	LOOWPPPP
Nunknown1  vegetable()	RNMUOPPP
Nunknown1  vegetable(-	PMNUPPPP
Nunknown1 comma #02	MPPPPTPP
Nunknown1 comma vegetable()	VMMPPPPP
Nunknown1 stop #01	RPPPTLOP
Nunknown2  #02	VPPPPNMP
Nunknown2  #03	UPPPPNNP
Nunknown2  bread()	OSMPRPPP
Nunknown2  chatter	JQOSTPPP
Nunknown2  detail	QQKOUPPP
Nunknown2  dish(-	MUOPPPPP
Nunknown2  drink()	RPJOVPPP
Nunknown2  egg()	QNLUPPPP
Nunknown2  energy	ZPPPPNKM
Nunknown2  fish()	LOTRPPPP
Nunknown2  food2	MQPRQPPP
Nunknown2  fruit()	PQKPTPPP
Nunknown2  meat()	TMNNSPPP
Nunknown2  potato()	TKNTPQOP
Nunknown2  sauce()	LMRTQPPP
Nunknown2  sauce(-	PMLPWPPP
Nunknown2  snack()	TLPPQPPP
Nunknown2  soup()	TMPPPPPP
Nunknown2  spice()	QNJRTPPP
Nunknown2  sweet(-	TKPPQPPP
Nunknown2  unknown2	MOOPUPPP
Nunknown2  vegetable()	TKNQRPPP
Nunknown2 and cheese()	TOOOOPPP
Nunknown2 and unknown2	LPNPWPPP
Nunknown2 and vegetable()	TMPPPPPP
Nunknown2 comma detail	ULPPOPPP
Nunknown2 with a	KPPPPVPP
Nunknown2 with detail	NMVPPPPP
Nunknown2 with food2	PNUPNPPP
Nunknown2 with food3	MMXPOPPP
Nunknown2 with fruit()	PKUPPPPP
Nunknown2 with nut(-	PKUPPPPP
Nunknown2 with sweet()	QUJPPPPP
Nunknown3  #03	SPPPTMMP
Nunknown3  #04	WPPPPNLP
Nunknown3  #w1	VPPPPLNP
Nunknown3  #w3	UOPPNLRP
Nunknown3  alcohol()	PRSPKPPP
Nunknown3  cured()	OMTPPPPP
Nunknown3  dish()	RQJPTPPP
Nunknown3  dish(-	QKRPSPPP
Nunknown3  food3	RNKOWPOP
Nunknown3  fruit()	NRLPUPPP
Nunknown3  measure	NOOPWPNO
Nunknown3  meat()	UNQONPPP
Nunknown3  potato()	OTQPKPPP
Nunknown3  sandwich(-	TPLPQPPP
Nunknown3  sauce()	MKURRPPP
Nunknown3  soup()	LOPOVPPP
Nunknown3  sugar()	NPMOVPPP
Nunknown3  unknown2	JONPYPPP
Nunknown3  unknown3	NNOPVPOP
Nunknown3  vegetable()	MQSQMPPP
Nunknown3 and unknown3	TKPPRPPP
Nunknown3 comma dish(-	PTNPNPPP
Nunknown3 comma measure	MOOPPQNV
Nunknown3 comma vegetable()	MVOPNPPP
Nunknown3 with alcohol()	VMMPPPPP
Nunknown3 with cured()	PKUPPPPP
Nunknown3 with food2	OMVPNPPP
Nunknown3 with unknown3	UOLPPPPP
Nvegetable()  #02	NPPPOTPP
Nvegetable()  #unit	PPPPPYGQ
Nvegetable()  #w0	NRNPOUOO
Nvegetable()  #w1	VPPPOPLP
Nvegetable()  bean()	PPTPMPPP
Nvegetable()  cheese()	PJQPUPPP
Nvegetable()  cheese(-	PSOPNPPP
Nvegetable()  detail	RUPPJPPP
Nvegetable()  dish()	PFQPZPPP
Nvegetable()  energy	PPPPOPKV
Nvegetable()  fish()	PRQPNPPP
Nvegetable()  food3	MNQPTPPP
Nvegetable()  grain()	ONUPNPPP
Nvegetable()  grain(-	PPOPRPPP
Nvegetable()  measure	OQPPSRKQ
Nvegetable()  meat(-	PVQPIPPP
Nvegetable()  nut()	OSQPLPPP
Nvegetable()  nut(-	PUPPKPPP
Nvegetable()  sandwich()	PNOPTPPP
Nvegetable()  sandwich(-	PKOPVPPP
Nvegetable()  sauce()	POSPNPPP
Nvegetable()  sauce(-	PPSPNPPP
Nvegetable()  snack()	PMUPOPPP
Nvegetable()  soup()	PMOPUPPP
Nvegetable()  soup(-	PPOPQPPP
Nvegetable()  unknown2	TPSPJPPP
Nvegetable()  unknown3	LQSORPPP
Nvegetable()  vegetable()	OLWPPPPP
Nvegetable()  vegetable(-	PTRPKPPP
Nvegetable() and cheese()	PISPUPPP
Nvegetable() and dish(-	OIPPWPPP
Nvegetable() and sauce()	OPUPLPPP
Nvegetable() and sauce(-	PMTPQPPP
Nvegetable() comma #exact	PPPPPPJV
Nvegetable() comma cafe(-	PVKPOPPP
Nvegetable() comma dish()	PLOPUPPP
Nvegetable() comma drink()	PULPOPPP
Nvegetable() comma grain()	PUKPPPPP
Nvegetable() comma measure	RPPPOTJR
Nvegetable() comma sauce(-	PJQSRPPP
Nvegetable() comma unknown2	KPWPOPPP
Nvegetable() comma vegetable(-	PSNPPPPP
Nvegetable() stop sauce(-	PLPPTPPP
Nvegetable() stop unknown1	MPPPTPPP
Nvegetable() with bread()	NIQPWPPP
Nvegetable() with bread(-	PLQPTPPP
Nvegetable() with chatter	IPUPSPPP
Nvegetable() with detail	LPUPPPPP
Nvegetable() with sauce()	RRJPRPPP
Nvegetable() with spice()	PUOPLPPP
Nvegetable() with unknown3	VNLPPPPP
Nvegetable(-  vegetable-)	QQJPUPPP
Nvegetable(-  vegetable--	OONOWOOO
Nvegetable-)  #01	PPPPPUKP
Nvegetable-)  #02	PPPPPWJP
Nvegetable-)  #exact	OPPPONUO
Nvegetable-)  #unit	PPPPPXJP
Nvegetable-)  alcohol()	PVOPLPPP
Nvegetable-)  bread()	PKPPUPPP
Nvegetable-)  chatter	XOOPKPPP
Nvegetable-)  detail	XUJPJPPP
Nvegetable-)  food3	KOTPSPPP
Nvegetable-)  fruit()	PVPPKPPP
Nvegetable-)  grain()	PTMPPPPP
Nvegetable-)  grain(-	PTLPPPPP
Nvegetable-)  measure	NPOPQVLP
Nvegetable-)  sauce()	PSNPOPPP
Nvegetable-)  sauce(-	PULPPPPP
Nvegetable-)  snack()	PTNPNPPP
Nvegetable-)  unknown3	RTOPJPPP
Nvegetable-)  vegetable()	PVOPLPPP
Nvegetable-)  yogurt()	PUOPLPPP
Nvegetable-) and cheese(-	PLPPUPPP
Nvegetable-) and soup(-	PKPPUPPP
Nvegetable-) comma dish(-	PUMPOPPP
Nvegetable-) comma unknown2	MPUPOPPP
Nvegetable-) comma vegetable()	PNTPOPPP
Nvegetable-) with a	SPPPPMPP
Nvegetable-) with cheese()	PUKPPPPP
Nvegetable-) with sauce()	OXLPMPPP
Nvegetable-) with spice()	PJVPPPPP
Nyogurt()  #05	NOPPTPPP
Nyogurt()  cafe()	PUPPLPPP
Nyogurt()  cereal()	PSPPMPPP
Nyogurt()  detail	KPNPWPPP
Nyogurt()  fruit()	PVNPLPPP
Nyogurt()  yogurt()	PLQPSPPP
Nyogurt()  yogurt(-	PNTPNPPP
Nyogurt() with cereal()	PULPOPPP
Nyogurt() with fruit()	PROPOPPP
Nyogurt(-  yogurt-)	KSSPPPPP
Nyogurt-)  #02	PPPPPUKP
Nyogurt-)  #exact	OPPPSKSP
Nyogurt-)  fruit()	PGWPSPPP
Nyogurt-)  sweet()	PNWPLPPP
Nyogurt-) and food2	TPPPLPPP
O#0.003  chatter	SOPPPOPP
O#0.02  food2	WMPPMOPP
O#0.02  fruit()	MNPPPTPP
O#0/00  chatter	UQQOOMOO
O#0/00  vegetable()	ONPPPVNP
O#0/00 ^ ^	MOOOONVS
O#0/000 ^ ^	UOOPOPOP
O#0/002  chatter	TOPPMPPP
O#01  alcohol()	QOPPPUKP
O#01  bean(-	PPPPPKUP
O#01  bread()	NPPPPWJQ
O#01  bread(-	OPPPO^EP
O#01  cafe()	PPPPPUMP
O#01  chatter	XQPPPHPP
O#01  cheese()	TPPPPLQP
O#01  dish(-	NPPPQUMP
O#01  egg(-	PPPPPWJP
O#01  fat(-	PPPPPLUP
O#01  food2	LOPPPRTP
O#01  food3	RPPPPJTP
O#01  fruit()	LOOPP[KP
O#01  meat()	PPPPRIUP
O#01  potato()	PPPPPSNP
O#01  soup(-	SPPPPITP
O#01  sweet()	LPPPPTRP
O#01  sweet(-	NOPPPWNP
O#01  unknown3	LORPPUNP
O#01 colon figure	WPPPPNKP
O#01 stop fruit()	RPPPPNPP
O#01 with chatter	UPPPPNLP
O#01size  bread()	POOPPYIP
O#02  #w2	OOPPPRPP
O#02  alcohol()	MPPPPTOP
O#02  alcohol(-	KNPPPXOP
O#02  bread()	NOPPO\`DP
O#02  bread(-	OOPPO[HP
O#02  cafe()	VPPPPJPP
O#02  cafe(-	QPPPPIWP
O#02  chatter	WOPPOJRP
O#02  cured(-	OPPPPXIP
O#02  detail	LPPPUULP
O#02  dish()	LOPPP^GP
O#02  dish(-	MQPPQTMP
O#02  egg()	LPOPOXMP
O#02  egg(-	MYPPPOMP
O#02  energy	VPPPPKPP
O#02  figure	MPPPOPUP
O#02  fish(-	MOPPPSQP
O#02  food1	VOPPQHOR
O#02  food2	MVPPPOOP
O#02  food3	NOPPQRPP
O#02  grain()	OPPPPIXP
O#02  sandwich(-	UPPPPLPP
O#02  sauce()	PPPPPFZP
O#02  sauce(-	PPPPPIWP
O#02  snack()	JOPPOYPP
O#02  snack(-	MNPPOZLP
O#02  sweet()	MOPPOVPP
O#02  sweet(-	INPPQ_IP
O#02  unknown1	ZPPPPFQP
O#02  unknown2	TPPPOJTP
O#02  unknown3	[ORPPJKP
O#02  vegetable()	NPOPOPUP
O#02  yogurt(-	TPPPPKQP
O#02 ^ ^	POOOOLTS
O#02 colon #exact	SPPPOLRP
O#02 stop chatter	TPPPPPMP
O#02 stop fruit()	UPPPPNNP
O#02size ^ ^	OPPPONUP
O#03  chatter	ZOPPPGQP
O#03  detail	KOPPRYLP
O#03  dish()	LOPPPXNP
O#03  egg()	QOPPSLQP
O#03  fish()	LPPPPWNP
O#03  food3	TOPPOQMP
O#03  meat(-	KOPPPVPP
O#03  nut()	JOPPO\\LP
O#03  seller	KOPPPVPP
O#03  snack()	NPPPOVNP
O#03  snack(-	OPPPOTOP
O#03  sweet()	MUPPPNPP
O#03  unknown3	UPPPNOOP
O#03  vegetable(-	NOPPOUOP
O#03 colon #03	TOPPONPP
O#03 colon #04	WOPPOLOP
O#04  cafe()	MWPPPLPP
O#04  food1	VNPPPMPP
O#04  food2	LSPPPSOP
O#04  food3	VQOPQLMP
O#04  fruit()	LNPPOUTP
O#04  nut()	KNOPQXOP
O#04  snack(-	NNPPPUPP
O#04  soup(-	OUPPQLOP
O#04  sugar()	MPUPOPOP
O#04  unknown1	VNPPPMOP
O#04  unknown3	\\OOPMMLP
O#04 colon #00	TOPPPNOP
O#05  cafe(-	VLPPPOPP
O#05  chatter	OPOOPPQR
O#05  food1	PQUPNNOO
O#05  food3	YLPOPNOO
O#05  unknown1	[MNOONOO
O#05  unknown2	VPOPNNOP
O#05  unknown3	UMNOLUOP
O#exact  #01	PPPPPMTP
O#exact  alcohol()	TPPPPSJP
O#exact  bread()	OPPPPVLP
O#exact  cafe()	OPPPROPP
O#exact  cereal()	OPPPPZHP
O#exact  chatter	TPPPOESU
O#exact  cheese()	OPPPP\\FO
O#exact  detail	ROPPRJSP
O#exact  egg()	RPPPPIUP
O#exact  fat()	OPPPPWJP
O#exact  fish(-	OOPPPTOP
O#exact  food3	LPPPPZLO
O#exact  fruit()	LPPPRQRP
O#exact  grain()	PPPPPYIP
O#exact  meat()	PPPPPVKP
O#exact  meat(-	NPPPOPTP
O#exact  nut(-	RPPPPTKP
O#exact  potato()	OPPPPWKP
O#exact  shake(-	OPPPRTKP
O#exact  snack()	PPPPPULP
O#exact  sugar()	XPPPQJNP
O#exact  sweet()	NPPPSTLP
O#exact  sweet(-	OOPPNVOO
O#exact  unknown1	RPPPPGXQ
O#exact  unknown2	RPPPPKTP
O#exact  unknown3	POPPOVMO
O#exact  yogurt()	OPPPPVKP
O#exact  yogurt(-	PPPPPULP
O#exact ^ ^	QOOOOKTU
O#exact comma #02	PPPPPMUO
O#exact comma #exact	IOPPOXQP
O#exact line sauce()	PPPPPOQP
O#unit  #01	PPPPPMTP
O#unit  #exact	ONPPPMXP
O#unit  #unit	PPPPPKUP
O#unit  alcohol()	QOPPOYHP
O#unit  alcohol(-	OOPPPUMP
O#unit  bean()	PPPPPYIP
O#unit  bread()	PPOPOaAP
O#unit  bread(-	PPPPPXHP
O#unit  cafe()	PPMPPMWP
O#unit  cafe(-	PRPPPIVP
O#unit  cereal(-	PMPPPWMP
O#unit  chatter	PPOPRJSR
O#unit  cheese()	PPPPPSOP
O#unit  cheese(-	PPPPPVJP
O#unit  cured()	PPPPPSMP
O#unit  cured(-	PPPPPWIP
O#unit  detail	MQUPNPOO
O#unit  dish()	SMPPPWKP
O#unit  drink()	SPPPPMQP
O#unit  drink(-	PPPPPJVP
O#unit  fat()	NPPPPTOP
O#unit  food1	PPPPPWJP
O#unit  food2	OQPPPWKP
O#unit  food3	ONOPPWMP
O#unit  grain()	OQOPOXKO
O#unit  grain(-	POPPPYIP
O#unit  meat(-	RQPPPSJP
O#unit  milk()	PPPPPVKP
O#unit  nut()	PPPPPVKP
O#unit  nut(-	OPOPOVMO
O#unit  sauce(-	OMPPPOUP
O#unit  seller	MMPPPVPP
O#unit  snack()	OMPPPSQP
O#unit  snack(-	POPPPVLP
O#unit  soup()	OPPPPIXP
O#unit  spice(-	PVPPPJPP
O#unit  sugar()	OROPPMUP
O#unit  unknown1	NPSPPLTO
O#unit  vegetable()	OOPPPKYP
O#unit ^ ^	QNOOOJUU
O#unit comma chatter	NOPPPLWO
O#unit line fruit()	PPPPPMUO
O#unit line vegetable()	PPPPPJVP
O#unit with aunit	PPPPPOSO
O#unit with chatter	VOPPPLPP
O#w0  bread()	KONPP^KO
O#w0  bread(-	OOPPPWLO
O#w0  cafe()	UPPPPIRP
O#w0  chatter	QPOOOKRS
O#w0  detail	NONPSUNO
O#w0  dish()	MOOPPXMO
O#w0  dish(-	MOOPO]JO
O#w0  drink()	UPNPPJSP
O#w0  egg()	MPMPPXNP
O#w0  food3	NOOPTMPS
O#w0  fruit()	NNNPO\`IO
O#w0  grain()	PPYPOOJO
O#w0  potato()	NPOPPWMP
O#w0  sandwich(-	KOOPPYNP
O#w0  seller	MNPPPUPP
O#w0  sugar()	RPSPPLOP
O#w0  sweet()	ONPPOWON
O#w0  sweet(-	LMPPO_LN
O#w0  unknown1	ZOOPPLMO
O#w0  vegetable()	LONPOWRO
O#w0 ^ ^	LOOOPNTU
O#w0 and #unit	MPPPPPTP
O#w0 and a	OPPPOOTO
O#w0 stop #w0	RPOPOOLU
O#w0 with chatter	OPOPOONV
O#w1  alcohol()	LPPPPUOP
O#w1  alcohol(-	MPPPPTPP
O#w1  chatter	ZOPOOKOO
O#w1  detail	IPPPPXPP
O#w1  dish(-	MPPPOWNP
O#w1  energy	LPPPTMRP
O#w1  fruit()	FPPPP\\NP
O#w1  measure	YPPPOMKP
O#w1  sweet()	KPPPPXNP
O#w1  unknown1	VPPPPKOP
O#w1 comma chatter	VPPPPNLP
O#w1 with fat()	MPPPPPTP
O#w2  alcohol()	QLPPPTPP
O#w2  alcohol(-	NMPPPUPP
O#w2  bread()	NOPPOWOP
O#w2  chatter	SOOOOLVO
O#w2  cheese()	PVPPPKPP
O#w2  dish()	MOPPPUOP
O#w2  dish(-	NOPPOWOP
O#w2  egg()	MQNPOXNP
O#w2  energy	MNPPPMPY
O#w2  food1	QUPPRJOP
O#w2  food3	ROOPSTJP
O#w2  fruit()	KPPPOXNP
O#w2  meat()	MPPPPUOP
O#w2  milk()	PVPPOLOP
O#w2  potato(-	OOOPPUNP
O#w2  snack()	MNPPOZMP
O#w2  sweet()	VLPPPPOP
O#w2  sweet(-	OOPPPVMP
O#w2  unknown2	PUPPPMOP
O#w2  unknown3	NPSPQPNO
O#w2  vegetable()	XOPPPJPP
O#w2 ^ ^	QOOPNMUQ
O#w2 comma chatter	UPPPPKQP
O#w2 comma unknown1	TPPPPOMP
O#w3  #w4	YOPPNLOP
O#w3  chatter	WQPOOLNP
O#w3  detail	LOPPPWOP
O#w3  dish(-	KNPPPXOP
O#w3  fish(-	LNPPPVPP
O#w3  food2	PUPPPLPP
O#w3  fruit()	LMPPPWPP
O#w3  nut()	MMPPTRPP
O#w3  snack()	LPPPPUOP
O#w3  soup(-	PSPPRKOP
O#w3  unknown1	UOPPONOP
O#w3  unknown2	LOPPPXOP
O#w3  unknown3	JOPPNRWP
O#w4  nut()	NKPPPXPP
O#w4  snack(-	OOOPOVOO
O#w4  unknown1	TNPPPOPP
Oa  alcohol()	LPPPNXOP
Oa  bread(-	NPPPQRPP
Oa  cafe()	LPPPOYNP
Oa  cafe(-	HOPPO\\NP
Oa  chatter	QOPPQJVP
Oa  cheese()	GPPPPYPP
Oa  cured()	JPPPPWPP
Oa  cured(-	LPPPOVOP
Oa  dish()	UPPPPLOP
Oa  dish(-	XPPPPJOP
Oa  drink()	GPPPPZPP
Oa  egg()	IPPPPXPP
Oa  egg(-	HPPPN\\OP
Oa  fat()	TSPPPIPP
Oa  food1	XPPPOIQP
Oa  food3	KPPPRVOP
Oa  fruit()	OOOPOVOP
Oa  grain()	VPPPPJPP
Oa  sauce()	UPPPPKPP
Oa  seller	KPPPPVPP
Oa  shake(-	MPPPPTPP
Oa  snack()	JPPPOYPP
Oa  sugar()	VPPPPKPP
Oa  sweet(-	JPPPOYOP
Oa  unknown1	[PPPPFPP
Oa  unknown2	XOOPPJPP
Oa  vegetable()	TPPPOLQP
Oa  yogurt()	GPPPOZPP
Oa ^ ^	NPPPRNSP
Oa with sugar()	OPPPQMSP
Oaexact  chatter	VOPPMOPP
Oalcohol()  #exact	OTMPPPPP
Oalcohol()  #unit	LWMPQPPP
Oalcohol()  alcohol()	MPUPMPPP
Oalcohol()  fruit()	MQRPPPPP
Oalcohol()  sauce()	OUJPRPPP
Oalcohol()  sugar()	OKWPOPPP
Oalcohol() ^ ^	XOINTPOP
Oalcohol() and chatter	ULPPPPPP
Oalcohol() and drink()	PNTPMPPP
Oalcohol() and drink(-	POUPLPPP
Oalcohol() and fruit()	PLVPOPPP
Oalcohol() with drink()	PPUPKPPP
Oalcohol-)  drink()	QSSPIPPP
Oalcohol-) ^ ^	OMMPWPPP
Oasize  #w1	SPOPPIUP
Oasize  cafe(-	KPPPPWOP
Oasize  chatter	YPOPOJOP
Oasize  fruit()	LOPPPUOP
Oasize  unknown2	VPPPPKPP
Oaunit  bread()	POPPPSOP
Oaunit  bread(-	MPPPPUOP
Oaunit  cafe(-	MPPPPUPP
Oaunit  detail	NOPPPWMO
Oaunit  drink()	JOPPPXPP
Oaunit  food2	TNPPPQNP
Oaunit  food3	OPPPPSOP
Oaunit  fruit()	POPPOUNP
Oaunit  grain()	PPPPPSNP
Oaunit  grain(-	MPPPPVOP
Oaunit  nut(-	MPPPPVNP
Oaunit  sauce()	LPPPPVOP
Oaunit  sauce(-	KPOPPWOP
Oaunit  snack()	LOPPPWOP
Oaunit  soup(-	PPPPPRPP
Oaunit  spice()	SPPPPMPP
Oaunit  sugar()	LOPPPWPP
Oaunit  sweet()	WOPPPLNP
Oaunit  unknown1	XPPPPHPP
Oaunit  vegetable(-	ZPPPOHOP
Oaunit ^ ^	POOPPLRT
Oaunit with a	PPPPPMTP
Obean()  chatter	TKRPPPPP
Obean()  dish()	MKQPWPPP
Obean()  dish(-	PIOPXPPP
Obean()  grain()	NOVPNPPP
Obean()  sauce()	PRPPOPPP
Obean()  vegetable()	PPUPKPPP
Obean()  vegetable(-	PMVPMPPP
Obean() ^ ^	QULOOPPP
Obean() and vegetable()	MNQPTPPP
Obean() comma cheese()	POMPTPPP
Obean() comma grain()	NOUPOPPP
Obean() comma grain(-	PMSPPPPP
Obean(-  bean-)	NPVOOOOO
Obean(-  bean--	RUNPMPPP
Obean--  bean-)	TOMOROOO
Obread()  #exact	NTOPOPPP
Obread()  bread()	OTQPNPPP
Obread()  chatter	TQLOQPPP
Obread()  detail	QIVPPPPP
Obread()  dish()	WGQPPPPP
Obread()  dish(-	TKRPPPPP
Obread()  egg()	PSSPJPPP
Obread()  energy	KUPPPPPP
Obread()  food1	LNWPPPPP
Obread()  sandwich()	PNMPVPPP
Obread()  vegetable()	N^PPEPPP
Obread()  vegetable(-	PTOPMPPP
Obread() ^ ^	OMOPXOOO
Obread() and a	PIXPOPPP
Obread() and aunit	ONSPPPPP
Obread() and fat()	PTLPPPPP
Obread() and sauce(-	MWLPPPPP
Obread() and sweet()	PSMPPPPP
Obread() and vegetable()	PSJPSPPP
Obread() comma vegetable()	PTLPPPPP
Obread() with #unit	PMPPSPPP
Obread() with measure	PUMPOPPP
Obread() with vegetable()	PLTQPPPP
Obread() with vegetable(-	OKXPNPPP
Obread(-  bread--	OVQPLPPP
Obread(- and bread-)	UNNPOPPP
Obread-)  fat()	POTPMPPP
Ocafe()  #02	LTPPPPPP
Ocafe()  #unit	MPMPVPPP
Ocafe()  #x2	MTPPPPPP
Ocafe()  cafe()	LTUPLPPP
Ocafe()  chatter	SOROOOOO
Ocafe()  detail	ORKPTPPP
Ocafe()  dish()	UKPPPPPP
Ocafe()  drink()	TJOPSPPP
Ocafe()  fat()	XKMPPPPP
Ocafe()  food2	WHQPPPPP
Ocafe()  unknown1	OONPTPPP
Ocafe()  unknown2	SMPPPPPP
Ocafe() ^ ^	NXLPOPPP
Ocafe() and #02	LUPPPPPP
Ocafe() comma cafe(-	SMPPPPPP
Ocafe() comma chatter	QOTPLPPP
Ocafe() comma detail	OMNPWPPP
Ocafe() with #02	LTPPPPPP
Ocafe() with aunit	MSPPPPPP
Ocafe() with chatter	LWOOOPPP
Ocafe() with milk()	N[LPKPPP
Ocafe(-  cafe-)	NVPOQNOO
Ocafe(-  cafe--	NYMOQNOO
Ocereal()  chatter	JSPSPPPP
Ocereal()  grain()	VJPPPPPP
Ocereal()  nut(-	PPTPLPPP
Ocereal()  unknown2	YHOPPPPP
Ocereal() comma fruit()	PRPPOPPP
Ocereal(-  cereal-)	OLQOVOPP
Ocereal-)  #exact	POJPWPPP
Ochatter  #0/00	VOPPKPPP
Ochatter  #02	SMRPOPPP
Ochatter  #05	TNPPNPPP
Ochatter  #exact	WKQOOPPP
Ochatter  #unit	ZNMPLPPP
Ochatter  #w2	WNOPNPPP
Ochatter  a	[MMONOOO
Ochatter  alcohol()	OMPPUPPP
Ochatter  aunit	\\KOPLOPP
Ochatter  bean()	VLPPOPPP
Ochatter  bread()	KTOPSPPP
Ochatter  cafe(-	GWPPTPPP
Ochatter  chatter	]PRMKMNN
Ochatter  cheese()	IPTPSPPP
Ochatter  detail	FPWQTOPP
Ochatter  dish()	LRQPRPPP
Ochatter  egg()	VJPPQPPP
Ochatter  egg(-	UKPPPPPP
Ochatter  energy	UMPPOPPP
Ochatter  fat()	HVRPQPPP
Ochatter  figure	VOOPMPPP
Ochatter  food1	LSNOTOPO
Ochatter  food2	HRUOQPPP
Ochatter  food3	J\\NPMPPP
Ochatter  meat(-	YJNPOPPP
Ochatter  milk()	MVQPMPPP
Ochatter  nut()	RLSPOPPP
Ochatter  potato()	PKPPVPPP
Ochatter  sandwich()	JVPPRPPP
Ochatter  sauce()	PKUPQPPP
Ochatter  seller	ZPOPHPPP
Ochatter  soup()	RKRPQPPP
Ochatter  sugar()	UQNPLPPP
Ochatter  unknown1	XOMPMPPP
Ochatter  unknown2	YKSOLOOO
Ochatter  unknown3	YQLPKPPP
Ochatter  vegetable(-	VMOPOPPP
Ochatter ^ ^	SMORSONO
Ochatter comma #exact	JSPPTPPP
Ochatter comma detail	KPPPVPPP
Ochatter comma meat()	LPRPSPPP
Ochatter comma unknown1	WOPPJPPP
Ochatter line #exact	MPVPNPPP
Ochatter with #unit	VNPPMPPP
Ochatter with bean()	VPPPKPPP
Ochatter with fruit()	VNNPMPPP
Ochatter with grain(-	TPNPNPPP
Ochatter with meat(-	LVPPOPPP
Ochatter with sauce()	KPOPWPPP
Ochatter with sugar()	UPNPMPPP
Ochatter with sweet(-	UPPPLPPP
Ochatter with vegetable()	MPOPUPPP
Ocheese()  #exact	PXNPJPPP
Ocheese()  #unit	PPTPLPPP
Ocheese()  bread()	OIPPWPPP
Ocheese()  chatter	OTQQLPPP
Ocheese()  dish()	PJLPZPPP
Ocheese()  dish(-	PMPPTPPP
Ocheese()  egg(-	PKNPXPPP
Ocheese()  fruit()	PXLPLPPP
Ocheese()  sandwich()	PLLPXPPP
Ocheese()  sauce()	PNQPRPPP
Ocheese()  snack()	PWOPJPPP
Ocheese()  unknown2	TMOPPPPP
Ocheese() ^ ^	OSSQKPPP
Ocheese() and #02	OUNPOPPP
Ocheese() and aunit	PVLPOPPP
Ocheese() and chatter	TLPPPPPP
Ocheese() and detail	OUMPPPPP
Ocheese() and food2	SMNPSPPP
Ocheese() and fruit()	NPRPQPPP
Ocheese() and spice()	PNRPPPPP
Ocheese() comma chatter	NQUPLPPP
Ocheese() with unknown3	PPIPWPPP
Ocured()  #exact	OTNPNPPP
Ocured()  #unit	PTOPMPPP
Ocured()  bread()	MNQPTPPP
Ocured()  cheese()	PKXPMPPP
Ocured()  cured()	VMNPOPPP
Ocured()  dish()	PKNPWPPP
Ocured()  food2	SROPMPPP
Ocured()  sandwich(-	PMPPSPPP
Ocured() and chatter	MTPPPPPP
Ocured() and cheese()	MPVONPPP
Ocured() and sauce()	PIXPPPPP
Ocured() comma chatter	QRJPSPPP
Ocured() comma cheese()	MOUOPPPP
Ocured() comma detail	POMPTPPP
Ocured() comma dish(-	PQKPTPPP
Ocured(-  cured-)	MPUPPOOO
Ocured(-  cured--	PVOPMPPP
Odetail  #04	XJOPOPPP
Odetail  #exact	TG\\PKPPP
Odetail  #unit	ULQPOPPP
Odetail  #w1	VNOPMPPP
Odetail  #w2	SNPPPPPP
Odetail  a	VNOPOPPP
Odetail  alcohol()	SNQQMPPP
Odetail  aunit	[IOPNPPP
Odetail  bread()	OQRPPPPP
Odetail  bread(-	RLSPOPPP
Odetail  cafe()	N^KPKPPP
Odetail  cafe(-	MUKPSPPP
Odetail  cereal()	FXPPSPPP
Odetail  chatter	_HNPNOOO
Odetail  cheese()	MVLPSPPP
Odetail  cheese(-	TOKPRPPP
Odetail  detail	LOTOSOOO
Odetail  dish()	TKQPPPPP
Odetail  dish(-	PMOPTPPP
Odetail  drink(-	KXLORPPP
Odetail  energy	ULPPQPPP
Odetail  fat()	MZMPLPPP
Odetail  figure	WPNPLPPP
Odetail  fish()	IWUPMPPP
Odetail  food1	MPJPYPPP
Odetail  food2	IVPOTOOO
Odetail  food3	JXOPPPPP
Odetail  fruit()	KTVONOPP
Odetail  grain()	M\\LPMOPP
Odetail  meat()	IQYOROOO
Odetail  meat(-	NUNPPPPP
Odetail  milk()	JRVPOPPP
Odetail  nut()	IQVORPPP
Odetail  other()	LTPPPPPP
Odetail  potato(-	VJPPPPPP
Odetail  sandwich()	NMMPXPPP
Odetail  sauce(-	KSVPNOPP
Odetail  shake(-	JWPPPPPP
Odetail  snack()	JRTPPPPP
Odetail  snack(-	JQSPSPPP
Odetail  spice()	LTNPRPPP
Odetail  spice(-	OONPTPPP
Odetail  sugar(-	KTPPRPPP
Odetail  sweet()	JRPPTPPP
Odetail  sweet(-	WJPPPPPP
Odetail  unknown1	ZGPQNPPP
Odetail  unknown2	\`HMPLPPP
Odetail  unknown3	PRNSMPPP
Odetail  vegetable()	G^POOOOO
Odetail  vegetable(-	K[JPQPPP
Odetail ^ ^	PLTRPONO
Odetail and a	ONVPNPPP
Odetail and detail	NPSPPPPP
Odetail and food2	PPTPLPPP
Odetail and sweet()	VOMPNPPP
Odetail colon #exact	NOSPPPPP
Odetail comma #exact	LOQPUPPP
Odetail comma #unit	POWPKPPP
Odetail comma a	LPUPOPPP
Odetail comma chatter	RMWONOOO
Odetail comma detail	OLUOSPOO
Odetail comma sweet()	WIPPPPPP
Odetail comma unknown2	VJQPOPPP
Odetail comma vegetable()	MPORTPPP
Odetail line #exact	UPLPPPPP
Odetail stop #unit	NPTPOPPP
Odetail stop chatter	VMOPOPPP
Odetail with #exact	UPLPOPPP
Odetail with a	KPSPRPPP
Odetail with aunit	POURJPPP
Odetail with chatter	SPTPIPPP
Odetail with drink()	UOMPPPPP
Odetail with fat(-	VPMPNPPP
Odetail with food2	[NMPKPPP
Odetail with grain()	VPMPNPPP
Odetail with meat()	TOQPKPPP
Odetail with meat(-	SPPPNPPP
Odetail with sauce()	VONPNPPP
Odetail with sweet()	TONPPPPP
Odetail with sweet(-	TPPPMPPP
Odetail with unknown3	WOLPNPPP
Odetail with vegetable()	VOLPPPPP
Odish()  #exact	OULPQPPP
Odish()  detail	QNWPKPPP
Odish()  dish()	NJWPRPPP
Odish()  energy	ULPPNPPP
Odish()  food2	VMRPLPPP
Odish()  grain(-	PIPPWPPP
Odish()  meat()	LVSPKPPP
Odish()  sauce()	OUPPMPPP
Odish()  sauce(-	PTPPLPPP
Odish()  snack()	TKPPRPPP
Odish()  soup()	OLPPUPPP
Odish()  spice()	OVIPSPPP
Odish()  vegetable(-	PJQPVPPP
Odish() ^ ^	QPMQSPOP
Odish() and chatter	ULOPPPPP
Odish() and detail	PLWPMPPP
Odish() and food3	WKOPPPPP
Odish() and grain()	MQSPOPPP
Odish() and sauce(-	PVKPOPPP
Odish() colon #02	UIPPQPPP
Odish() comma detail	SHOPUPPP
Odish() comma unknown2	UNPPNPPP
Odish() comma vegetable()	NNWPMPPP
Odish() stop chatter	VMOPNPPP
Odish() with #unit	KTRPNPPP
Odish(-  dish-)	VMSOQNNO
Odish(-  dish--	NZLOQNOO
Odish(- with dish-)	NWMPOOPP
Odish-)  #exact	RMLPUPPP
Odish-)  bean(-	PRSPKPPP
Odish-)  dish(-	RJNPVPPP
Odish-)  food3	ONLPWPPP
Odish-)  grain()	PKSPSPPP
Odish-)  grain(-	PMKPYPPP
Odish-)  meat()	PKQPUPPP
Odish-)  sauce()	PSTPIPPP
Odish-)  sauce(-	PTOPLPPP
Odish-)  soup()	PMUPMPPP
Odish-)  unknown1	POVPKPPP
Odish-)  vegetable()	PYPPHPPP
Odish-)  vegetable(-	PUPPLPPP
Odish-) and cheese()	PTNPOPPP
Odish-) and vegetable()	PVRPIPPP
Odish--  dish-)	QSMOVNNO
Odish--  dish--	OWLOROOO
Odish-- and dish-)	OUNPOOPP
Odrink()  #exact	OTLPQPPP
Odrink()  #unit	PUOPMPPP
Odrink()  spice()	TLPPPPPP
Odrink()  unknown1	ZKKPPPPP
Odrink() ^ ^	MTTPLPPP
Odrink() comma #exact	NSNPRPPP
Odrink() with chatter	UKPPPPPP
Odrink(-  drink-)	PSRONOOO
Odrink--  drink-)	NOROTOOO
Oegg()  #exact	PKUPPPPP
Oegg()  #unit	PPLPUPPP
Oegg()  bread()	OIPPYPPP
Oegg()  bread(-	OVOPLPPP
Oegg()  chatter	QSROLPPP
Oegg()  cheese()	ONQPRPPP
Oegg()  detail	PHXPOPPP
Oegg()  food3	NTPPNPPP
Oegg()  fruit()	PUMPNPPP
Oegg()  measure	QKPPTPPP
Oegg()  sandwich()	PMNPVPPP
Oegg()  sauce(-	PVOPLPPP
Oegg()  unknown1	PSKQQPPP
Oegg()  unknown2	SLNPSPPP
Oegg()  unknown3	MVKPRPPP
Oegg()  vegetable()	PWRPHPPP
Oegg() and cafe(-	PUKPPPPP
Oegg() and milk()	PNTPNPPP
Oegg() colon #02	LTPPPPPP
Oegg() comma #unit	PTMPOPPP
Oegg() comma detail	QITPQPPP
Oegg() comma vegetable(-	PPKPVPPP
Oegg() with #unit	WMMPPPPP
Oegg() with chatter	VNMMRPPP
Oegg() with detail	PPLPTPPP
Oegg() with vegetable()	PLRPRPPP
Oegg(-  egg--	PWLPNPPP
Oenergy  #exact	NOPPPMPV
Oenergy  cereal(-	PTPPSLMP
Oenergy  chatter	RNOPOIRW
Oenergy  measure	OPPPOYLM
Oenergy  shake()	OPPPPVPL
Oenergy  sweet()	QPPPURKM
Oenergy  sweet(-	POPPR[IL
Oenergy  unknown2	WPPPPJRM
Oenergy  unknown3	OPPPOLUQ
Oenergy  vegetable()	PPPPPULO
Oenergy  yogurt()	PPPPPVNM
Oenergy ^ ^	ONOONNSU
Ofat()  #exact	PNUPMPPP
Ofat()  bread()	PLQPSPPP
Ofat()  sugar(-	PUPPKPPP
Ofat()  sweet()	PMNPUPPP
Ofat() and a	PUQPKPPP
Ofat() and fat()	PLPPUPPP
Ofigure  figure	ULPPPPPP
Ofigure  food2	LUOPQPPP
Ofigure  food3	[LPPKOPP
Ofish()  #unit	QTLPPPPP
Ofish()  bread()	PMMPVPPP
Ofish()  dish()	LVPPOPPP
Ofish()  fish()	NNYPKPPP
Ofish()  food2	PNVPKPPP
Ofish()  grain()	OJOPYPPP
Ofish()  measure	KTQPPPPP
Ofish()  sauce()	OTQPLPPP
Ofish()  snack()	PULPOPPP
Ofish()  unknown2	WIPPPPPP
Ofish()  vegetable(-	PQKPTPPP
Ofish() ^ ^	SKNPTPPP
Ofish() and sauce()	PTLPPPPP
Ofish() and spice()	PNUPLPPP
Ofish() and unknown3	PLUPPPPP
Ofish() comma a	UMOPPPPP
Ofish() comma chatter	QOQOPPPP
Ofish() comma fish()	PNRPPPPP
Ofish() comma vegetable(-	NPUMPPPP
Ofish() line sauce()	PMVPMPPP
Ofish() with chatter	PMSPPPPP
Ofish(-  fish-)	NPUPOOOO
Ofish(-  fish--	OZKPLPOP
Ofish(- with fish-)	PKUPPPPP
Ofish-) ^ ^	RNJPWPPP
Ofood1  #02	WJPPOPPP
Ofood1  #03	WOOPKPPP
Ofood1  chatter	\`KPOKNOO
Ofood1  cheese()	QOTPNPPP
Ofood1  cured()	LVOPPPPP
Ofood1  detail	MTOPQOPP
Ofood1  dish(-	LSOPQPPP
Ofood1  drink()	LSSPNPPP
Ofood1  food1	VQOPLOOP
Ofood1  food2	MRMOWOOO
Ofood1  fruit()	QMVPLPPP
Ofood1  measure	WISPNPPP
Ofood1  meat(-	KUPPPPPP
Ofood1  soup()	NRSPNPPP
Ofood1  sweet(-	NSOPQOPP
Ofood1  unknown1	WMOPOPPP
Ofood1 ^ ^	QLNPXONO
Ofood1 and chatter	WOOOMOOO
Ofood1 comma chatter	PNPPTPPP
Ofood1 with chatter	UMPPNPPP
Ofood2  #02	UKPPPPPP
Ofood2  #05	UNOPOPPP
Ofood2  #exact	JQPPVPPP
Ofood2  #unit	KWOPQPPP
Ofood2  #w1	OSRPLPPP
Ofood2  alcohol(-	UKOPQPPP
Ofood2  bean()	QOSPMPPP
Ofood2  bread()	LMTOTOOP
Ofood2  cafe()	PUMPOPPP
Ofood2  cafe(-	LUOPPPPP
Ofood2  cereal()	IUOPSPPP
Ofood2  chatter	ZLRONNOO
Ofood2  detail	XMNPOOPP
Ofood2  dish()	NONPUPPP
Ofood2  drink()	LSOPRPPP
Ofood2  fat()	LYMPOPPP
Ofood2  food2	OUSPLOOO
Ofood2  food3	PSLPQPPP
Ofood2  fruit(-	VJPPPPPP
Ofood2  grain(-	UMNPQPPP
Ofood2  measure	MVLPSPPP
Ofood2  meat()	MTMPRPPP
Ofood2  nut()	LQSPQPPP
Ofood2  potato()	MVNPPPPP
Ofood2  sauce()	LSRPQPPP
Ofood2  shake()	KUPPPPPP
Ofood2  snack()	KSOPRPPP
Ofood2  snack(-	OSOPPPPP
Ofood2  soup()	NVQPLPPP
Ofood2  soup(-	SMOPQPPP
Ofood2  spice()	WMNPNPPP
Ofood2  sugar()	QMVPLPPP
Ofood2  sweet()	HUOPUPPP
Ofood2  sweet(-	QMOPTPPP
Ofood2  unknown1	VNOPOPPP
Ofood2  unknown2	ZGQPPPPP
Ofood2  unknown3	^KMPKOPP
Ofood2  vegetable()	PSUOJPPP
Ofood2  vegetable(-	MRWPKPPP
Ofood2  yogurt()	QPUPKPPP
Ofood2  yogurt(-	OTPPNPPP
Ofood2 and food2	JSQPSPPP
Ofood2 and unknown3	VKPPPPPP
Ofood2 and vegetable()	LRUPOPPP
Ofood2 comma chatter	VOQNNOOO
Ofood2 comma food2	QNOPSPPP
Ofood2 comma vegetable()	LOTPRPPP
Ofood2 stop chatter	TOSNMPPP
Ofood2 with aunit	WOPPKPPP
Ofood2 with chatter	SMTPMPPP
Ofood2 with cheese()	NPLPWPPP
Ofood2 with food2	KRQOSPPP
Ofood2 with grain()	JPTPRPPP
Ofood2 with vegetable()	WRMPKPPP
Ofood3  #03	ULOPPPPP
Ofood3  #w1	LPVPNPPP
Ofood3  bean()	LOXPMPPP
Ofood3  bread()	OPPPTOPP
Ofood3  cafe(-	NOMPWPPP
Ofood3  cereal()	MXNPMPPP
Ofood3  chatter	YMOOOOOO
Ofood3  cured()	TJPPQPPP
Ofood3  dish()	SNMPSPPP
Ofood3  energy	VKPPPPPP
Ofood3  fish()	OQUPLPPP
Ofood3  food2	NOXPKPPP
Ofood3  food3	OSTOMOOO
Ofood3  grain()	RRKPROPP
Ofood3  measure	LQQPRPPP
Ofood3  meat()	USJPNPPP
Ofood3  sauce()	QXMPKPPP
Ofood3  sauce(-	RMUPKPPP
Ofood3  sugar()	QJUPPPPP
Ofood3  unknown2	]LLPMPPP
Ofood3  unknown3	OXOPKPPP
Ofood3 and chatter	ULPPPPPP
Ofood3 and cheese()	KPVPNPPP
Ofood3 and food3	OMTPOPPP
Ofood3 and nut()	JPVPPPPP
Ofood3 and vegetable(-	PSJPSPPP
Ofood3 comma #exact	OOLPWPPP
Ofood3 comma detail	LOOPVPPP
Ofood3 comma dish(-	POVPLPPP
Ofood3 comma grain()	PPLPTPPP
Ofood3 comma unknown1	TOLPRPPP
Ofood3 comma vegetable()	LPVPOPPP
Ofruit()  #02	KWOPOPPP
Ofruit()  #exact	NPWPLPPP
Ofruit()  alcohol(-	PMLPVPPP
Ofruit()  bread()	PFPP[PPP
Ofruit()  cafe(-	OOPPQPPP
Ofruit()  chatter	UOQOMOPP
Ofruit()  detail	OHZPPPPP
Ofruit()  drink(-	PPMPSPPP
Ofruit()  food1	TLRPNPPP
Ofruit()  food2	WKOPQPPP
Ofruit()  food3	SMQPOPPP
Ofruit()  grain()	OMOPVPPP
Ofruit()  nut()	OVLPOPPP
Ofruit()  nut(-	OWNPLPPP
Ofruit()  potato(-	PVNPMPPP
Ofruit()  sandwich()	PKNPXPPP
Ofruit()  sugar()	SWKPKPPP
Ofruit()  sweet()	LPMPWPPP
Ofruit()  unknown1	VHTPNPPP
Ofruit()  unknown2	XETPOPPP
Ofruit()  unknown3	TORPKPPP
Ofruit()  vegetable()	QSNPMPPP
Ofruit()  yogurt()	PUKPPPPP
Ofruit() ^ ^	PUROMOOO
Ofruit() and a	NUKPRPPP
Ofruit() and cereal()	PMSPPPPP
Ofruit() and chatter	LQSPPPPP
Ofruit() and food3	VKOPPPPP
Ofruit() and fruit()	SNQPNPPP
Ofruit() and grain(-	OLVPPPPP
Ofruit() and nut(-	PULPPPPP
Ofruit() and sauce()	RLRPPPPP
Ofruit() and spice()	RLQPQPPP
Ofruit() and sugar()	QXHPPPPP
Ofruit() comma detail	NNNPVPPP
Ofruit() comma drink(-	PVJPPPPP
Ofruit() comma measure	LTOPQPPP
Ofruit() stop chatter	NTPPOPPP
Ofruit() stop dish(-	SMPPPPPP
Ofruit() with chatter	WQKOOPPP
Ofruit(-  fruit-)	OQSOOOOP
Ograin()  #exact	QTMPOOPP
Ograin()  #unit	NYNPLPPP
Ograin()  cereal()	OLMPUTPP
Ograin()  dish()	TMQPNQPP
Ograin()  dish(-	NONPRTPO
Ograin()  drink()	VKPPPPPP
Ograin()  fish()	NLXPNPOP
Ograin()  food2	PFVPUPPP
Ograin()  grain()	QQRPLROO
Ograin()  measure	RISPPPRP
Ograin()  meat()	RJVPOPPP
Ograin()  sauce(-	PURPIPPP
Ograin()  soup()	MMQOSRPP
Ograin()  soup(-	LSNPNUPP
Ograin()  spice()	OLVPOPPP
Ograin()  unknown1	XJQPPLPP
Ograin()  unknown3	XUJPKNPP
Ograin()  vegetable()	PYJPMPPP
Ograin()  vegetable(-	OYMPKPPP
Ograin() and a	PVNPLPPP
Ograin() and chatter	PVPNNPOP
Ograin() and egg()	NNUPOPPP
Ograin() and egg(-	PTNPOPPP
Ograin() and fat()	PPVPJPPP
Ograin() and meat()	OJYOOPPP
Ograin() and vegetable()	PSMPQPPP
Ograin() and vegetable(-	PXKPMPPP
Ograin() and yogurt()	VOKPPPPP
Ograin() colon #exact	PTLPPPPP
Ograin() comma #exact	PJSPSPPP
Ograin() comma chatter	NWOPMPPP
Ograin() comma egg()	PNSPOPPP
Ograin() comma meat()	OOTPOPPP
Ograin() comma nut()	PPJPVPPP
Ograin() with #02	MVMPPPPP
Ograin() with #w0	PLOPUPPP
Ograin() with a	LSRPOPPP
Ograin() with meat()	NMTOSPOP
Ograin() with soup(-	PUOPMPPP
Ograin(-  grain-)	OSTONNOO
Omeasure  #01	OPPPNMVP
Omeasure  #03	OURPQLMP
Omeasure  #exact	NONPPTQP
Omeasure  #w1	YPNPKNRP
Omeasure  a	UPPPPLPP
Omeasure  alcohol()	ONOPJ\\MP
Omeasure  alcohol(-	NXPPPKPP
Omeasure  cafe()	PMOPLZNP
Omeasure  cafe(-	JLOPV[KO
Omeasure  cereal()	KSSPQNPP
Omeasure  chatter	\\OPONGRN
Omeasure  detail	KNPPNUUO
Omeasure  dish()	NRRPQPNP
Omeasure  dish(-	OSOPPRNO
Omeasure  drink()	LUOPQSLP
Omeasure  drink(-	MLRPNXOP
Omeasure  energy	UOPPQMNP
Omeasure  fish()	NQRPRNPP
Omeasure  fish(-	NLPPPVPP
Omeasure  food1	SUQPPJNP
Omeasure  food2	SPOOUNLO
Omeasure  fruit()	SNOPRSLO
Omeasure  grain()	NOOPLTQS
Omeasure  measure	LNMPKPZT
Omeasure  milk()	ONOPNVOP
Omeasure  nut()	LQOPRUNP
Omeasure  potato()	UPNPSPKO
Omeasure  potato(-	OOPPMZKP
Omeasure  powder()	OOLPPXOP
Omeasure  sandwich(-	NUPPPMPP
Omeasure  sauce(-	NQOPOVNO
Omeasure  seller	IMPPM[RP
Omeasure  snack()	KNPPRVOP
Omeasure  snack(-	LMOPTVNP
Omeasure  soup()	QOQPTMNP
Omeasure  sugar()	OOOPPRRP
Omeasure  sweet(-	NNOPOWOP
Omeasure  unknown1	YOQPIMRO
Omeasure  unknown2	VORPNMOO
Omeasure  unknown3	SVQPQKKP
Omeasure  vegetable()	QUOPPKRP
Omeasure  yogurt(-	ULPPPOPP
Omeasure ^ ^	QNPOPMSR
Omeasure and a	OOSPTOMP
Omeasure and detail	OPMPUOPP
Omeasure comma #01	QOOPNNTP
Omeasure comma #exact	OONPTNSO
Omeasure comma aunit	PTPPPLPP
Omeasure comma detail	LOTPUNNO
Omeasure comma food3	NPOPVOOP
Omeasure with #unit	TPPPNPNP
Omeasure with a	NPPPLPVP
Omeasure with aunit	OPMPVPOP
Omeasure with chatter	RPVPLONP
Omeat()  #unit	KYNPOPPP
Omeat()  bean(-	OOSPOPPP
Omeat()  bread()	PQKPTPPP
Omeat()  chatter	YJSOLPPP
Omeat()  cheese()	MRRPOPPP
Omeat()  detail	PNUPMPPP
Omeat()  dish()	LTLPTPPP
Omeat()  fish()	PPVPJPPP
Omeat()  food2	LTTPMPPP
Omeat()  food3	NMWPNPPP
Omeat()  fruit()	PSMPPPPP
Omeat()  grain()	ORNPRPPP
Omeat()  potato()	OQSPNPPP
Omeat()  sauce()	ORUPJPPP
Omeat()  sauce(-	PWNPLPPP
Omeat()  soup()	MRLPUPPP
Omeat()  unknown2	XFQPPPPP
Omeat()  vegetable()	NRWPIPPP
Omeat() ^ ^	UOOPNPPP
Omeat() and chatter	TMPPPPPP
Omeat() and detail	OPSPPPPP
Omeat() and egg()	VJRPNPPP
Omeat() and meat()	POIPXPPP
Omeat() and nut()	OOVPKPPP
Omeat() and potato()	QMLPVPPP
Omeat() comma #unit	PNUPLPPP
Omeat() comma chatter	WIROOPPP
Omeat() comma cheese()	NQKPVPPP
Omeat() comma egg(-	PPNPRPPP
Omeat() comma fruit()	NNTPPPPP
Omeat() comma potato()	NNXPLPPP
Omeat() comma vegetable()	NOOPVPPP
Omeat() with chatter	UKRNQPPP
Omeat() with grain()	NRMPSPPP
Omeat(-  meat-)	OMWOQOOO
Omeat(-  meat--	PXMPMOPP
Omilk()  #exact	NTQPNPPP
Omilk()  chatter	UPMOOPPP
Omilk()  detail	PKPPUPPP
Omilk() and a	PULPOPPP
Omilk(-  milk-)	ORTOOOOO
Omilk-)  sugar()	PUPPKPPP
Omilk-) ^ ^	OQLPTPPP
Onut()  #unit	OTQPLPPP
Onut()  bread()	OMQPSPPP
Onut()  fruit(-	UKPPPPPP
Onut()  measure	PLPPTPPP
Onut()  spice(-	POUPLPPP
Onut()  unknown2	RLNPTPPP
Onut()  unknown3	SMQPOPPP
Onut() and sugar()	NQTPMPPP
Onut() and sugar(-	PVKPPPPP
Onut() comma chatter	PMQPSPPP
Oother() ^ ^	ORUPKPPP
Opotato()  cheese()	PLOPUPPP
Opotato()  detail	PMQPOTPP
Opotato()  dish()	LSNPSPPP
Opotato()  energy	PUMPNPPP
Opotato()  meat()	LOTPPPPP
Opotato()  sauce()	P[MPHPPP
Opotato()  sauce(-	OWPPLNPP
Opotato()  vegetable()	OSTPJPPP
Opotato() and vegetable()	NSOPQPPP
Opotato() comma food3	PMPPTPPP
Opotato() with sauce()	PMPPTPPP
Opotato(-  potato-)	QXQOKONO
Opotato(-  potato--	NVLOROPP
Opowder()  chatter	VKQPOOOP
Opowder()  food2	PSMPPPPP
Opowder()  unknown3	VKOPPPPP
Opowder() ^ ^	UGTPQPPP
Osandwich()  cereal()	UKPPPPPP
Osandwich() ^ ^	UKNPSPPP
Osandwich() and chatter	TLPPPPPP
Osandwich() stop chatter	TLPPPPPP
Osandwich(-  sandwich-)	RPNOUOOO
Osandwich(-  sandwich--	NSMOUOOP
Osauce()  #02	PVOPKPPP
Osauce()  bread()	PIPPXPPP
Osauce()  chatter	VSIPPPPP
Osauce()  cheese()	PNUPMPPP
Osauce()  dish()	NMNPWPPP
Osauce()  fruit()	PUQPIPPP
Osauce()  grain()	MJQPXPPP
Osauce()  measure	QNMPTPPP
Osauce()  meat()	NNWPMPPP
Osauce()  sandwich()	PFOP[PPP
Osauce()  sauce(-	UKQPPPPP
Osauce()  unknown1	PRVPHPPP
Osauce()  unknown2	ZLOMOPPP
Osauce()  unknown3	OMUSKPPP
Osauce()  vegetable()	RVLPLPPP
Osauce()  vegetable(-	PUOPNPOP
Osauce() and #02	TQKPOPPP
Osauce() and a	PUMPOPPP
Osauce() and sauce()	PTJPRPPP
Osauce() and vegetable()	OOSPPPPP
Osauce() comma #exact	NXJPPPPP
Osauce() comma chatter	MTMOSPPP
Osauce() comma unknown1	OLUPPPPP
Osauce() comma vegetable()	PKUPPPPP
Osauce() with measure	SNUPKPPP
Osauce(-  sauce--	QSOPOPPP
Osauce(- and sauce--	PSLPQPPP
Osauce-) and vegetable()	PSSPJPPP
Oseller  #02	VJPPPPPP
Oseller  #03	UKPPPPPP
Oseller  #unit	RLPPRPPP
Oseller  cafe(-	KUPPPPPP
Oseller  chatter	VMOPOOPP
Oseller  detail	KVSPNPPP
Oseller  dish()	KUPPPPPP
Oseller  dish(-	HYOPROPP
Oseller  food3	KVPPPPPP
Oseller  measure	VJPPPPPP
Oseller  sandwich()	MQPPTOPP
Oseller  sandwich(-	JWPPQOPP
Oseller  sweet(-	JWPPPOPP
Oseller  unknown1	LTPPPPPP
Oseller  unknown3	JVPPPPPP
Oshake() ^ ^	OMNPWPPP
Oshake(-  shake-)	OTKOUOOO
Oshake-)  #02	PVPPJPPP
Osnack()  #exact	NUOPOPPP
Osnack()  measure	QHQPWPPP
Osnack()  sauce(-	WMPONPPO
Osnack()  unknown2	TLPPPPPP
Osnack()  vegetable(-	VMOPNPPP
Osnack()  yogurt()	PUNPNPPP
Osnack() ^ ^	LTNQSPOO
Osnack(-  snack--	NTJPUOPP
Osnack(- and snack--	PVNPMPPP
Osnack-)  detail	PPUPKPPP
Osoup()  grain()	OSNPOPPP
Osoup()  meat()	PPMPSPPP
Osoup()  unknown1	UMNRNPPP
Osoup()  unknown3	SQPPMPPP
Osoup(-  soup--	NPQPSOPP
Osoup-) ^ ^	NNNPUPPP
Osoup-) with egg()	PPUPKPPP
Osoup--  soup-)	OMNOZOOO
Ospice()  #01	PSOPNPPP
Ospice()  #unit	PTPPLPPP
Ospice()  #w1	OMUPOPPP
Ospice()  bread()	MQNPTPPP
Ospice()  cafe()	HUOPSPPP
Ospice()  cafe(-	PMOPTPPP
Ospice()  chatter	UNMQOPPP
Ospice()  dish()	NRLPTPPP
Ospice()  drink()	OUKPQPPP
Ospice()  food1	UOMPPPPP
Ospice()  fruit()	PQUPJPPP
Ospice()  grain()	PWIPQPPP
Ospice()  milk()	LRRPPPPP
Ospice()  unknown2	]CPPPPPP
Ospice() ^ ^	NQUQLPPP
Ospice() and chatter	TLOPPPPP
Ospice() and food2	UMNPPPPP
Ospice() comma #unit	POVPLPPP
Ospice(-  spice-)	PNUPOPPP
Osugar()  cafe()	PJRPTPPP
Osugar()  fat()	OUMPPPPP
Osugar()  food3	PPUPKPPP
Osugar()  sandwich()	LRPPSPPP
Osugar()  sweet()	RJTPPPPP
Osugar()  unknown2	UKPPPPPP
Osugar()  unknown3	RHOPWPPP
Osugar() with sweet()	UMOOOPPP
Osugar(-  sugar--	OMXPNPPP
Osweet()  #01	ONMPVPPP
Osweet()  #exact	LWJPTPPP
Osweet()  #unit	KWMPRPPP
Osweet()  cafe()	PMOPTPPP
Osweet()  cafe(-	JUSPNPPP
Osweet()  chatter	TQOOPOOO
Osweet()  cheese()	MMUPPRPP
Osweet()  detail	QOSPOOPP
Osweet()  dish(-	VKPPPPPP
Osweet()  food1	XFSPOPPP
Osweet()  food2	RLSPPPPP
Osweet()  sandwich()	SMSPMPPP
Osweet()  sauce()	NSSPMPPP
Osweet()  sweet(-	RLOPTOPP
Osweet()  unknown2	WLOPNPPP
Osweet()  unknown3	RNSPMPPP
Osweet()  vegetable(-	VKOPRPPP
Osweet()  yogurt()	OXKPNPPP
Osweet() and a	MUJPTPPP
Osweet() and aunit	KUPPPPPP
Osweet() and food3	WKLPRPPP
Osweet() and fruit()	PTLPPPPP
Osweet() and vegetable()	PLTPPPPP
Osweet() colon chatter	VJPPPPPP
Osweet() comma #exact	PTNPOPPP
Osweet() comma detail	RLKPWPPP
Osweet() comma dish(-	PVLPNPPP
Osweet() comma nut()	PPLPTPPP
Osweet() line #exact	OUNPOPPP
Osweet() with a	LTPPQPPP
Osweet() with aunit	MTPPPPPP
Osweet() with chatter	PQTPLPPP
Osweet() with fruit()	KUPPPPPP
Osweet() with unknown2	TLPPPPPP
Osweet(-  sweet-)	RSSNONNN
Osweet(-  sweet--	KUQOROOO
Osweet-)  #exact	PLRPSPPP
Osweet-)  #unit	MSUPKPPP
Osweet-)  chatter	QQMPRPPP
Osweet-) ^ ^	SQPPNPOP
Osweet-) comma spice(-	PMPPSPPP
Osweet--  sweet-)	OMTOUOOO
Ounknown1  #01	KPPPVPPP
Ounknown1  bread()	OPWPLPPP
Ounknown1  chatter	[MONONNN
Ounknown1  food1	LVPPNPPP
Ounknown1  food2	LTOPRPOP
Ounknown1  potato()	XOOPJPPP
Ounknown1  sauce()	LQNPVPPP
Ounknown1  sauce(-	XPOPJPPP
Ounknown1  sweet(-	LPPPTPPP
Ounknown1  unknown2	YNOPJPPP
Ounknown1  unknown3	VOPPLPPP
Ounknown1  vegetable()	UNNPPPPP
Ounknown1 ^ ^	XONOPONO
Ounknown1 comma chatter	VPPPLPPP
Ounknown1 with chatter	UOOPNPPP
Ounknown2  chatter	\`LMNNNNN
Ounknown2  detail	QKUPOPPP
Ounknown2  dish(-	VLOPPPPP
Ounknown2  drink()	LPUPPPPP
Ounknown2  energy	VKPPOPPP
Ounknown2  fish()	YNNPKPPP
Ounknown2  fruit()	MPSPQPPP
Ounknown2  measure	NLTPTPPP
Ounknown2  meat()	LPSPRPPP
Ounknown2  nut()	KSPPSPPP
Ounknown2  sandwich()	MSPPQPPP
Ounknown2  sauce(-	KSPPSPPP
Ounknown2  soup(-	ULPPPPPP
Ounknown2  unknown1	_MKPKPPP
Ounknown2  vegetable()	LSQPQOPP
Ounknown2 and unknown2	KTSPOPPP
Ounknown2 comma chatter	TOMPQPPP
Ounknown2 with #unit	VOOPMPPP
Ounknown2 with aunit	WONPOOOP
Ounknown2 with chatter	KSSPOPPP
Ounknown2 with meat()	UMPPNPPP
Ounknown3  #01	WKNPOPPP
Ounknown3  #02	YKOPMPPP
Ounknown3  #03	UNNPOPPP
Ounknown3  #04	\\JMPNPPP
Ounknown3  #exact	IZOOQOOO
Ounknown3  a	ULPPPPPP
Ounknown3  aunit	WNPPLPPP
Ounknown3  bean()	NUOPNPPP
Ounknown3  bread()	PNOPTPPP
Ounknown3  bread(-	WIPPPPPP
Ounknown3  cafe()	LUNPRPPP
Ounknown3  cereal()	MWMPPPPP
Ounknown3  chatter	_KNNNNOO
Ounknown3  cheese()	WJQPNPPP
Ounknown3  cheese(-	MWOPMPPP
Ounknown3  detail	HSPPVPPP
Ounknown3  dish(-	SLOPRPPP
Ounknown3  energy	WJPPPPPP
Ounknown3  fat()	RLOUNPPP
Ounknown3  figure	ZKMPOPPP
Ounknown3  fish(-	JVPPPPPP
Ounknown3  food1	ULPPPPPP
Ounknown3  food2	JXQPNPPP
Ounknown3  food3	KRYQJPPP
Ounknown3  grain()	WMONPPPP
Ounknown3  meat()	UMPPNPPP
Ounknown3  nut()	QUOMNPPP
Ounknown3  sandwich()	ISOPUPPP
Ounknown3  sandwich(-	MUOPPPPP
Ounknown3  shake(-	LTPPPPPP
Ounknown3  soup()	MVQPMPPP
Ounknown3  sugar()	KRLRUPPP
Ounknown3  sweet()	LQQPTPPP
Ounknown3  unknown1	ZIPOOPPP
Ounknown3  vegetable()	KVPPOPPP
Ounknown3 and a	MVQPMPPP
Ounknown3 and food3	UKPPPPPP
Ounknown3 and spice()	MNUPPPPP
Ounknown3 and sweet()	UKPPPPPP
Ounknown3 and vegetable(-	OULPPPPP
Ounknown3 comma chatter	\\KLOOOPP
Ounknown3 comma dish(-	MWNPOPPP
Ounknown3 comma measure	SOSPLPPP
Ounknown3 comma meat()	MTPPPPPP
Ounknown3 comma sweet()	NRQPOPPP
Ounknown3 comma sweet(-	LVOPPPPP
Ounknown3 line dish(-	LVOPOPPP
Ounknown3 stop chatter	VLPPNPPP
Ounknown3 stop sweet()	MWOPMPPP
Ounknown3 with #unit	RQLPRPPP
Ounknown3 with chatter	LVOPPPPP
Ounknown3 with sugar()	XNNPMPPP
Ounknown3 with sweet()	TMPPOPPP
Ounknown3 with sweet(-	TPPPMPPP
Ounknown3 with unknown3	RLOPTPPP
Ovegetable()  #0/00	OUPPLPPP
Ovegetable()  #01	PYQPGPPP
Ovegetable()  #exact	OUOPNPPP
Ovegetable()  #unit	OYLPKPPP
Ovegetable()  #w0	PSKPRPPP
Ovegetable()  bean()	OKXPNPPP
Ovegetable()  bread()	PKMPXPPP
Ovegetable()  chatter	YLOONOOO
Ovegetable()  cheese(-	PUOPLPPP
Ovegetable()  cured(-	QOLPTPPP
Ovegetable()  detail	QIVPPPPP
Ovegetable()  dish()	MLKP]PPP
Ovegetable()  drink()	NUOPNPPP
Ovegetable()  egg(-	PSMPPPPP
Ovegetable()  food1	WHPPQPPP
Ovegetable()  fruit()	NSTPMPPP
Ovegetable()  measure	S[IPJPPP
Ovegetable()  meat()	LOWPOPPP
Ovegetable()  nut()	NOTPOPPP
Ovegetable()  potato()	UPNPMPPP
Ovegetable()  sandwich()	NGLP_PPP
Ovegetable()  sauce()	NWNPMPPP
Ovegetable()  sauce(-	OVNPMPPP
Ovegetable()  soup()	KWQPLPPP
Ovegetable()  unknown1	WRNOLPPP
Ovegetable()  unknown2	WMLPPPPP
Ovegetable()  vegetable()	POVPMPPP
Ovegetable()  vegetable(-	PUSPIPPP
Ovegetable()  yogurt()	PPLPTPPP
Ovegetable() ^ ^	PWMQMPOO
Ovegetable() and #01	PUKPPPPP
Ovegetable() and aunit	PWKPOPPP
Ovegetable() and bread()	PXMPLPPP
Ovegetable() and cafe(-	PUKPPPPP
Ovegetable() and chatter	RTPPKPPP
Ovegetable() and cheese()	MMYPMPPP
Ovegetable() and cheese(-	PSNPOPPP
Ovegetable() and cured()	OMUPPPPP
Ovegetable() and food2	SIUPPPPP
Ovegetable() and grain(-	PMTPPPPP
Ovegetable() and measure	WIPPPPPP
Ovegetable() and potato(-	PUKPPPPP
Ovegetable() and snack()	PWIPPPPP
Ovegetable() and snack(-	PUKPPPPP
Ovegetable() and spice()	RLUPNPPP
Ovegetable() and vegetable()	PJQPVPPP
Ovegetable() and vegetable(-	PNTPOPPP
Ovegetable() colon vegetable()	LQNPUPPP
Ovegetable() comma #exact	ONYPKPPP
Ovegetable() comma #unit	PXLPMPPP
Ovegetable() comma detail	NJQPXPPP
Ovegetable() comma dish()	PLOPVPPP
Ovegetable() comma dish(-	PVMPNPPP
Ovegetable() comma fish(-	PMUPOPPP
Ovegetable() comma grain()	PVNPMPPP
Ovegetable() comma vegetable()	NPVOMPPP
Ovegetable() with a	XJPOPPPP
Ovegetable() with bread()	PKPPUPPP
Ovegetable() with food2	PKPPUPPP
Ovegetable() with measure	PYHPPPPP
Ovegetable() with sauce()	PORPOPPP
Ovegetable(-  vegetable-)	MVTOMNOO
Ovegetable(-  vegetable--	O]HONOOO
Ovegetable(- and vegetable-)	POSPOPPP
Ovegetable(- with vegetable-)	OVKPPPPP
Ovegetable--  vegetable-)	OQMOUOOO
Oyogurt()  #exact	PNMPUPPP
Oyogurt()  #w1	NNVPNPPP
Oyogurt()  cereal()	OQTPLPPP
Oyogurt()  chatter	IVPPQPPP
Oyogurt() and a	PQPPPPPP
Oyogurt-) ^ ^	KTRPOPPP
P#01  banana	OORPPPPP
P#01  cob	TNOPOPPP
P#01  corn	PUKPPPPP
P#01  donne	UMOPOPPP
P#01  go	ULPPPPPP
P#01  lemon	TLPPPPPP
P#01  mochi	PLTPPPPP
P#01  nest	VMNPOPPP
P#01  patty	TONPOPPP
P#01  pita	PLTPPPPP
P#01  roll	UNPPNPPP
P#01  t	VKOPPPPP
P#02  #02	UPPPPPLP
P#02  #w2	PMPPPTPP
P#02  biscuit	VJQPOPPP
P#02  carrot	PLTPPPPP
P#02  egg	PIWPQPPP
P#02  fishball	PNRPPPPP
P#02  frozen	PKUPPPPP
P#02  more	VLOPOPPP
P#02  nos	VLOPOPPP
P#02  pod	VJPPPPPP
P#02  rasher	UKQPPPPP
P#02  seed	XHPPPPPP
P#02  spicy	PQKPUPPP
P#02  spray	VLOPOPPP
P#02  t	WJOPPPPP
P#02  tender	KUPPPPPP
P#02  ula	ULPPPPPP
P#02  wrap	RKTPPPPP
P#02 colon #01	TPPPSKOP
P#02 with coconut	PSMPPPPP
P#03 and a	LPPPPTPP
P#03 colon figure	RNPPPPPP
P#04  my	LPSPQPPP
P#exact  #0/002	MTPPPOPP
P#exact  #exactg	RPPPPSKP
P#exact  #w2	PTPPPLPP
P#exact  baked	JSTPPPPP
P#exact  boiled	LSQPPPPP
P#exact  bone	MPTPPPPP
P#exact  bottle	OMOPPTQP
P#exact  brewed	LTPPPPPP
P#exact  buttery	UKPPPPPP
P#exact  chewy	UKPPPPPP
P#exact  cooked	LVQOOPPP
P#exact  custard	TNMPPPPP
P#exact  diet	PWIPPPPP
P#exact  dry	PNSPPPPP
P#exact  extra	JRTPPPPP
P#exact  fiber	TLPPPPPP
P#exact  flour	PSMPPPPP
P#exact  fresh	OLUPPPPP
P#exact  grated	OTNPPPPP
P#exact  greek	OLVPPPPP
P#exact  hazelnut	PTMPNPPP
P#exact  homemade	JVPPPPPP
P#exact  juicy	TLPPPPPP
P#exact  jumbo	PRTPPJPP
P#exact  kernel	OMTPPPPP
P#exact  mixed	MTOPPPPP
P#exact  nutty	TMPPPPPP
P#exact  pate	PUKPPPPP
P#exact  pepper	WJOPPPPP
P#exact  port	TLPPPPPP
P#exact  protein	SPMPQPPP
P#exact  roasted	NWKPPPPP
P#exact  sauteed	NUMPPPPP
P#exact  semi	NMUPPPPP
P#exact  serving	ONPPPUPP
P#exact  skinless	PPKVPPPP
P#exact  slow	KUPPPPPP
P#exact  soy	PNSPPPPP
P#exact  steaming	SMPPPPPP
P#exact  sugar	WMMPPPPP
P#exact  sunny	VJPPPPPP
P#exact  syrup	TLPPPPPP
P#exact  tangy	UKPPPPPP
P#exact  unsweetened	OKWPPPPP
P#exact  water	PKUPPPPP
P#exact  wholemeal	OUNPOPPP
P#exact  yogurt	PLTPPPPP
P#exact with pod	MPSPPPPP
P#unit  a	VPPPPKPP
P#unit  american	PLTPPPPP
P#unit  baguette	PVKPPPPP
P#unit  buttered	MVNPPPPP
P#unit  charred	VJPPPPPP
P#unit  chunky	ULPPPPPP
P#unit  ciabatta	PTLPPPPP
P#unit  cold	VKOPPPPP
P#unit  cucumber	PMSPPPPP
P#unit  dark	MTOPPPPP
P#unit  dry	LQUPOPPP
P#unit  espresso	PLTPPPPP
P#unit  extra	IQVPPPPP
P#unit  from	UKPPPPPP
P#unit  his	QOPPPPPP
P#unit  hl	NTOPPPPP
P#unit  large	PVPPPMMP
P#unit  oat	PLVPNPPP
P#unit  seaweed	PUKPPPPP
P#unit  spicy	MNVPOPPP
P#w0  #w1	UPPPPMNP
P#w0  egg	PJWPPPPP
P#w0  lemon	PLTPPPPP
P#w0  lemonade	NNUOOPPP
P#w0  milk	NNVONPPP
P#w0  noodle	UOMOPPPP
P#w0  platter	TPOPNPPP
P#w0  rice	RMJOWPPP
P#w0  roll	ULPPPPPP
P#w0  strength	JROPUPPP
P#w0  turkey	PLUPPPPP
P#w1  energy	OOPPTQNO
P#w1  ripe	UOLPPPPP
P#w1size  crisp	SNPPPPPP
P#w2  date	NRPPPPPP
P#w2  tomato	SMSPMPPP
P#w3  #w4	UNOOPOOP
P^  #0/003/4	SRPPPLPP
P^  #unitfinger	OUPPPKPP
P^  #unitpot	PUPPPKPP
P^  #unittablespoon	PNPPPTOP
P^  #w0a	NLPPPVPP
P^  5	TLPPPPPP
P^  a	NPPPPRPP
P^  amul	LTPPPPPP
P^  aunitside	TPPPPLPP
P^  avocado	TLPPPPPP
P^  b	VJPPPPPP
P^  banana	LTPPPPPP
P^  benedict	TLPPPPPP
P^  bfast	UKPPPPPP
P^  blood	TLPPPPPP
P^  brandy	UKPPPPPP
P^  burnt	UKPPPPPP
P^  canned	OQPPPPPP
P^  celestial	KUPPPPPP
P^  cereal	LTPPPPPP
P^  champagne	VJPPPPPP
P^  cherry	SMPPPPPP
P^  chippy	KUPPPPPP
P^  club	KVPPPPPP
P^  cold	MTPPPPPP
P^  combo	KUPPPPPP
P^  compose	LTPPPPPP
P^  costa	VKPPPPPP
P^  costco	TLPPPPPP
P^  crabby	SMPPPPPP
P^  crispy	KVPPPPPP
P^  cu	LUPPPPPP
P^  cutting	SMPPPPPP
P^  dabba	WIPPPPPP
P^  day	SMPPPPPP
P^  dessert	TLPPPPPP
P^  dinner	VKPPPPPP
P^  dr	TMPPPPPP
P^  drink	VLPPOPPP
P^  elevense	TLPPPPPP
P^  extra	LTPPPPPP
P^  foam	UKPPPPPP
P^  free	TLPPPPPP
P^  frozen	MTPPPPPP
P^  fry	JVPPPPPP
P^  full	IWPPPPPP
P^  girl	ULPPPPPP
P^  got	SMPPPPPP
P^  grande	MNPPPUPP
P^  graze	LTPPPPPP
P^  gs	GYPPPPPP
P^  gujju	LTPPPPPP
P^  half	TLPPPPPP
P^  harmless	MTPPPPPP
P^  hoesik	TLPPPPPP
P^  hong	LUPPPPPP
P^  ice	SMPPPPPP
P^  innocent	KUPPPPPP
P^  inside	JVPPPPPP
P^  item	UOPPPLPP
P^  jar	NVPPPLPP
P^  jerseymike	TMPPPPPP
P^  juice	LTPPPPPP
P^  kena	SMPPPPPP
P^  kind	LTPPPPPP
P^  konbini	LTPPPPPP
P^  layover	TLPPPPPP
P^  leftover	UKPPPPPP
P^  louisa	KUPPPPPP
P^  madeleine	VJPPPPPP
P^  manner	KUPPPPPP
P^  marigold	JVPPPPPP
P^  meal	ULPPPPPP
P^  medium	NNPPPTPP
P^  mint	TLPPPPPP
P^  mon	TLPPPPPP
P^  mr	UKPPPPPP
P^  mtr	LTPPPPPP
P^  mum	SMPPPPPP
P^  new	TLPPPPPP
P^  office	UKPPPPPP
P^  old	NSPPPPPP
P^  open	LTPPPPPP
P^  pack	MWPPPLPP
P^  pad	KUPPPPPP
P^  pan	LTPPPPPP
P^  payday	UKPPPPPP
P^  poppy	SMPPPPPP
P^  prof	TLPPPPPP
P^  pudding	TLPPPPPP
P^  quest	LTPPPPPP
P^  random	TLPPPPPP
P^  raw	MUOPPOPP
P^  red	ULOPPPPP
P^  rokeby	MSPPPPPP
P^  roll	KUPPPPPP
P^  saffola	LTPPPPPP
P^  sage	TLPPPPPP
P^  sahur	UKPPPPPP
P^  saw	UKPPPPPP
P^  scooped	MTPPPPPP
P^  shady	UKPPPPPP
P^  sheet	MUPPPNPP
P^  short	WIPPPPPP
P^  small	TMPPPOOP
P^  soft	LUPPPPPP
P^  soup	IWPPPPPP
P^  sour	VJPPPPPP
P^  spider	MSPPPPPP
P^  steak	LTPPPPPP
P^  sticky	MTPPPPPP
P^  strawberry	LTPPPPPP
P^  subway	MTPPPPPP
P^  surf	LTPPPPPP
P^  sweet	TMPPPPPP
P^  tall	NOPPPUPP
P^  tea	UKPPPPPP
P^  trip	LTPPPPPP
P^  tuna	NNUPPPPP
P^  twining	LTPPPPPP
P^  upper	LTPPPPPP
P^  vegetarian	LTPPPPPP
P^  venison	NRPPPPPP
P^  warm	JVPPPPPP
P^  wine	SMPPPPPP
P^  \u591c	VJPPPPPP
P^  \u5988\u5988	UKPPPPPP
P^  \u5c0f\u9f99\u867e	UKPPPPPP
P^  \u663c	UKPPPPPP
P^  \u9ed1	LTPPPPPP
P^ with a	TPPPPMPP
Pa  beef	OMTPPPPP
Pa  big	VJPPPPPP
Pa  cereal	VKOPPPPP
Pa  crackling	TLPPPPPP
Pa  crisp	UMPPPPPP
Pa  croissant	MMUPQPPP
Pa  deep	VJPPPPPP
Pa  dinner	OULPPPPP
Pa  double	UISPPPPP
Pa  extra	ULOPPPPP
Pa  free	VJPPPPPP
Pa  full	UKPPPPPP
Pa  go	LPPPTPPP
Pa  kaiser	MNVPOPPP
Pa  microwave	LTPPPPPP
Pa  mugful	ULPPPPPP
Pa  nana	LTPPPPPP
Pa  nip	UKPPPPPP
Pa  papad	PKUPPPPP
Pa  pasta	TMOPPPPP
Pa  peach	QSMPPPPP
Pa  pickle	VOLPPPPP
Pa  plain	JOWPPPPP
Pa  potato	MNTPRPPP
Pa  ramekin	SMPPPPPP
Pa  rice	XKNPOPPP
Pa  schmear	UKPPPPPP
Pa  second	WLOPNPPP
Pa  sizzling	SMPPPPPP
Pa  sliced	MUOPPPPP
Pa  steaming	TLPPPPPP
Pa  stroopwafel	MSPPPPPP
Pa  sub	OMUPOPPP
Pa  ting	LUOPPPPP
Pa  trifle	TMOPPPPP
Pa  waffle	NUNPPPPP
Pa  warm	WKOPPPPP
Pa  zero	LTPPPPPP
Palcohol()  #02size	PPPPPULP
Palcohol()  b	KPPPVPPP
Palcohol()  battered	PNMPVPPP
Palcohol()  cheese	PUPPLPPP
Palcohol()  dry	RPJPTPPP
Palcohol()  iced	VONOMPPP
Palcohol()  no	KPPPUPPP
Palcohol()  peach	PNTPMPPP
Palcohol()  syrup	PPJPVPPP
Palcohol() and raisin	PNMPUPPP
Palcohol() comma #w0half	UPPPPNOP
Palcohol() with a	UPPPPLPP
Palcohol() with white	PLVPOPPP
Palcohol-)  #02	UPPPOPLP
Palcohol-)  black	PNVPMPPP
Palcohol-)  figure	KPPPUPPP
Palcohol-)  lime	PLMPWPPP
Palcohol-)  water	POLPVPPP
Palcohol-) and aunitbit	WPPPPIPP
Palcohol-) and diet	PMPPSPPP
Palcohol-) comma cassi	OOSPNPPP
Pasize  egg	PKUPPPPP
Paunit  #02	PUPPPLPP
Paunit  brown	MTOPPPPP
Paunit  buttery	TLPPPPPP
Paunit  chip	OTMPPPPP
Paunit  creamy	VKPPPPPP
Paunit  crisp	KWPPOPPP
Paunit  glass	MLPPOWQP
Paunit  golden	VKOPPPPP
Paunit  silky	RNPPPPPP
Paunit  slow	TLPPPPPP
Paunit  tomato	VLOPPPPP
Paunit  unsweetened	MTPPOPPP
Pbean()  #02	PPPPPUKP
Pbean()  sweet	PVOPKPPP
Pbean()  \u82b1	MOPPUPPP
Pbean() and sweet	PLPPTPPP
Pbean() comma dried	PPLPUPPP
Pbean(-  bean	OLJP[PPP
Pbean(-  sambal	PVPPJPPP
Pbread()  #0/001	NOOPUPOP
Pbread()  #01	RPPPPHVP
Pbread()  #02	NPPPQLVP
Pbread()  #unitslice	PPPPPKUP
Pbread()  #w0half	OPOPOMWO
Pbread()  cabbage	PJOPWPPP
Pbread()  chicken	PNVPLPPP
Pbread()  egg	PVOPKPPP
Pbread()  onion	PSNPNPPP
Pbread()  peanut	PVNPLPPP
Pbread()  scooped	MNWPMPPP
Pbread() and fried	TPMPOPPP
Pbread() colon #02	PPPPPLUP
Pbread() comma hotdog	PMNPUPPP
Pbread() comma large	OPOPVPNP
Pbread() with bry	OKVPPPPP
Pbread(-  butter	PTPPLPPP
Pbread-)  #01	PPPPPIWP
Pbread-)  #02	OPPPPG[P
Pbread-)  toasted	LPUPPPPP
Pbread-) with lox	PTLPPPPP
Pbread-) with melted	PMNPVPPP
Pbread-) with tofu	PVJPPPPP
Pbread--  kaya	POUPMPPP
Pcafe()  #02	NPPPRVJP
Pcafe()  #05	VONPNPOP
Pcafe()  #unitshot	PPUPPPKP
Pcafe()  #w2	OPUPPNNP
Pcafe()  bean	ROKPTPPP
Pcafe()  cocoa	PPMPTPPP
Pcafe()  halfsugar	PPRPOPPP
Pcafe()  large	PPOPMOUP
Pcafe()  latte	PNPPRPPP
Pcafe()  less	OPUPMPPP
Pcafe()  lowsugar	NPSPPPPP
Pcafe()  medium	PPNPLLZP
Pcafe()  oat	PMOPUPPP
Pcafe()  regular	OPVPNPNP
Pcafe()  sugarfree	NOXRIPPP
Pcafe()  tall	MPPPOPTP
Pcafe()  tea	PMPPTPPP
Pcafe()  unsweetened	OPUPMPPP
Pcafe()  whole	PPUPLPOP
Pcafe() with milk	NXNPMPPP
Pcafe() with nondairy	PMNPTPPP
Pcafe() with whole	MOTPPPPP
Pcafe-)  #02	PPRPTPJP
Pcafe-)  #03	UPPPOPMP
Pcafe-)  #04	MPUPOPOP
Pcafe-)  #unitpump	PPWPPLNP
Pcafe-)  #w0half	UPOPPOMP
Pcafe-)  almond	PNUPMPPP
Pcafe-)  bagel	PTPPLPPP
Pcafe-)  banana	PUOPLPPP
Pcafe-)  brewed	VPKPOPPP
Pcafe-)  cherry	PNVPLPPP
Pcafe-)  energy	PPPPNOTO
Pcafe-)  gao	IPRPUPPP
Pcafe-)  hot	MPVPNPPP
Pcafe-)  iced	ONPOTPPP
Pcafe-)  no	WPNPKPPP
Pcafe-)  nonfat	NPXPKPPP
Pcafe-)  only	QPPPOPPP
Pcafe-)  small	PPOPPNTP
Pcafe-)  splash	PPPPNUNP
Pcafe-)  sugarfree	NOWOMPPP
Pcafe-)  tall	PPPPMMWP
Pcafe-)  unsweetened	MOMQUPPP
Pcafe-) and a	XPPPPHPP
Pcafe-) with milk	PMTPOPPP
Pcafe-) with soy	PJWPOPPP
Pcereal()  #unittablespoon	PPPPPKUP
Pcereal() and honey	PLPPUPPP
Pcereal() with hot	OLWPNPPP
Pcereal() with vegetable	PMTPOPPP
Pcereal-)  #02	PPPPPKUP
Pcereal-)  #unitcup	PPPPPLTP
Pcereal-) with milk	OTNPOPPP
Pcereal-) with nonfat	OWLPNPPP
Pchatter  #exactg	JOPPPUQQ
Pchatter  #exactml	RPPPOKTO
Pchatter  #unitpiece	OOPPPQSO
Pchatter  #w0shared	LPPPPWOO
Pchatter  #w0split	KPPPPUOQ
Pchatter  #w0three	SPOPPNUK
Pchatter  #w1size	NOPPPUOP
Pchatter  #w5	VOPPPMOO
Pchatter  almond	KVMPSPPP
Pchatter  aunitbit	SPPPPQNP
Pchatter  aunitbite	MPPPPSRO
Pchatter  aunitcup	NPPPPNTQ
Pchatter  aunitportion	PPPPPLUP
Pchatter  aunitside	WPPPPMMO
Pchatter  baked	NOOPUOPP
Pchatter  banana	YHOPPPPP
Pchatter  berry	JUSPOPPP
Pchatter  biryani	UKPPPPPP
Pchatter  bite	SPPPQMPP
Pchatter  bowl	TOPPNNSO
Pchatter  braised	KPUPPPPP
Pchatter  bread	PNSOPPPP
Pchatter  broth	MPOTPPPP
Pchatter  butter	RMMOTPPP
Pchatter  casserole	KRSPPPPP
Pchatter  cherry	VOMOOPPP
Pchatter  cheshire	SMOPPPPP
Pchatter  chili	SOJPTPPP
Pchatter  chip	UMPOQPPP
Pchatter  coffee	MVMPPPPP
Pchatter  cooked	OLSPRPPP
Pchatter  cracker	LOPTRPPP
Pchatter  cucumber	JWPPPPPP
Pchatter  dip	TOOPNPPP
Pchatter  dosa	LUPPPPPP
Pchatter  eggnog	LTPPPPPP
Pchatter  fat	NPOOUPPP
Pchatter  figure	PNOOUOOO
Pchatter  grape	IYOPPPPP
Pchatter  grated	NNRPRPPP
Pchatter  grilled	NRQPOPPP
Pchatter  honey	UNLOQPPP
Pchatter  hot	WKOPPPPP
Pchatter  iced	KTQPQPPP
Pchatter  juice	VNMOPPPP
Pchatter  karak	ULPPPPPP
Pchatter  kimchi	UMLPRPPP
Pchatter  krispykreme	KVPPPPPP
Pchatter  lowsugar	PPJPVPPP
Pchatter  matcha	SLPPQPPP
Pchatter  meal	UPPPKPPP
Pchatter  milk	TNSOLPPP
Pchatter  minced	MPSPPPPP
Pchatter  minestrone	KUPPPPPP
Pchatter  mini	JXOPPOPP
Pchatter  mom	LPPPTPPP
Pchatter  munchy	UKPPPPPP
Pchatter  oyster	WLNOPPPP
Pchatter  papaya	KQSPQPPP
Pchatter  peach	UKSPMPPP
Pchatter  pepperoni	PPWPIPPP
Pchatter  pie	UMOOPPPP
Pchatter  piece	MOOPRSQP
Pchatter  pork	PLUPPPPP
Pchatter  portion	MPPPPOTP
Pchatter  pumpkin	JPVPPPPP
Pchatter  quinoa	PULPPPPP
Pchatter  rice	KTQORPPP
Pchatter  roti	TJPPRPPP
Pchatter  salmon	HXMOTPPP
Pchatter  salted	NPLPVPPP
Pchatter  scoop	MOPPQPSP
Pchatter  slice	KOOPNVSP
Pchatter  spicy	TPLOPPPP
Pchatter  temperature	LPPPTPPP
Pchatter  vegetable	TOLPQPPP
Pchatter  watermelon	MRNPTPPP
Pchatter  whole	LOQPQRQP
Pchatter  wing	TLOPQPPP
Pchatter comma #w2	NOPPPTQP
Pchatter stop #02	LPPPPRSP
Pchatter stop #w0half	OPPPPQKV
Pchatter stop #w0two	OPPPPPUN
Pchatter stop dry	MSPPPPPP
Pchatter with aunitbowl	MPPPPVOO
Pchatter with aunitpinch	VPPPPJPP
Pchatter with coffee	SSJPPPPP
Pchatter with mango	PTLPPPPP
Pchatter with milk	OKWPOPPP
Pcheese()  #w0half	RPOPOMUN
Pcheese()  added	VPPPJPPP
Pcheese()  dressing	PPTPLPPP
Pcheese()  fig	PSMPOPPP
Pcheese()  filled	JPPPVPPP
Pcheese()  flavored	KPOPVPPP
Pcheese()  salad	PJPPVPPP
Pcheese()  slice	PPPPVOKP
Pcheese()  tea	PUPPKPPP
Pcheese() comma #w0half	PPPPPPKV
Pcheese() with a	JPPPTRPP
Pcheese(-  cheese	PPJPWPPP
Pcheese-)  cottage	PMOPTPPP
Pcheese-) comma hard	PPKPVPPP
Pcheese-) with a	MPPPPSPP
Pcured()  #02	PPPPPMTP
Pcured()  #exactg	PPPPPLVO
Pcured()  #unitslice	PPPPPLTP
Pcured()  neep	PUOPMPPP
Pcured()  sauerkraut	OTRPKPPP
Pcured() with a	KPPPPUPP
Pcured-)  a	NPPPMUPP
Pcured-) and egg	PLPPTPPP
Pdetail  #05	NOOPOPPU
Pdetail  #exactg	QPPPPOSN
Pdetail  #w0half	MPVPPMPP
Pdetail  a	MOPPQQSP
Pdetail  added	MPPPUPPP
Pdetail  banana	NQOPSPPP
Pdetail  beansprout	PTOONPPP
Pdetail  beef	OQOPRPPP
Pdetail  black	PLNPVPPP
Pdetail  bread	VNPPMPPP
Pdetail  brown	PNOPSPPP
Pdetail  butter	LWMPQPPP
Pdetail  by	LPPPTPPP
Pdetail  carrot	QOLPUPPP
Pdetail  cauliflower	PMPPSPPP
Pdetail  cherry	PLOPUPPP
Pdetail  coke	PNPPRPPP
Pdetail  egg	LSRMRPPP
Pdetail  fish	TLNPRPPP
Pdetail  for	UPPPLPPP
Pdetail  fresh	MWOPNPPP
Pdetail  fried	NWMPOPPP
Pdetail  green	PLMPXPPP
Pdetail  grilled	OQPPPPPP
Pdetail  iced	NOXRJPPP
Pdetail  juice	WPPPJPPP
Pdetail  l	NPOPNPUP
Pdetail  large	OPNPLPWQ
Pdetail  m	VPOPLPPP
Pdetail  mango	MUKPRPPP
Pdetail  milk	OUMPPPPP
Pdetail  only	MPPPTPPP
Pdetail  order	TPOPNPOP
Pdetail  pav	OUNPNPPP
Pdetail  peach	PPNPSPPP
Pdetail  peanut	PRIPUPPP
Pdetail  pork	PRFPXPPP
Pdetail  red	OQMPTPPP
Pdetail  soup	KSTOOPPP
Pdetail  soy	POJPXPPP
Pdetail  sweet	OLMPXPPP
Pdetail  tau	PTNPOPPP
Pdetail  tofu	NSKPSPPP
Pdetail  tomato	PLOPUPPP
Pdetail  trimmed	NPMPUPPP
Pdetail  turkey	VKQOPPPP
Pdetail  vanilla	POMPTPPP
Pdetail  vegetable	LTOPPPPP
Pdetail  water	UNKPRPPP
Pdetail  weight	UPOPLPPP
Pdetail  white	POJPXPPP
Pdetail and white	OPMPUPPP
Pdetail colon 1%	OPMPTPPP
Pdetail colon nonfat	POMPUPPP
Pdetail comma #exactg	MPPPPPVN
Pdetail comma black	PPJPWPPP
Pdetail comma medium	PPOPSOPP
Pdetail comma peeled	OPMPTPPP
Pdetail comma prepared	LPOPUPPP
Pdetail comma thin	OPTPOOOO
Pdetail stop #exactg	PPPPPNTO
Pdetail stop milk	PKPPUPPP
Pdetail with butter	ORLPTPPP
Pdetail with oil	PNMPVPPP
Pdetail with sugar	NNRPSPPP
Pdetail with tomato	PNNPUPPP
Pdetail with whole	ONNPVOPP
Pdish()  #02	MPPPSLUP
Pdish()  #03	NPPPNNVP
Pdish()  #05	VPPPNPMP
Pdish()  #exactg	RPPPOKTP
Pdish()  #unitbowl	PPPPPSKR
Pdish()  #unititem	TPPPPKQP
Pdish()  #w0half	QPUPNMQN
Pdish()  #w1	LPPPNNWP
Pdish()  #w2	OOPPKSTP
Pdish()  burrito	PNMPUPPP
Pdish()  chicken	PSKPRPPP
Pdish()  daikon	PLVPNPPP
Pdish()  fried	PVLPOPPP
Pdish()  item	VPPPMPNP
Pdish()  king	MPOPTPPP
Pdish()  large	PSPPNRNP
Pdish()  marinara	PLRPSPPP
Pdish()  mini	SPNPKOUP
Pdish()  plate	OPPPWOLP
Pdish()  pork	PPUPKPPP
Pdish()  regular	NPLPLO[P
Pdish()  restaurant	UPOPMPPP
Pdish()  rice	SPUPGPPP
Pdish()  simmered	TOOPMPPP
Pdish()  skewer	SPPPMPPP
Pdish()  skillet	NPMPUPPP
Pdish()  skinless	OOPVLPPP
Pdish()  small	SPRPNMRO
Pdish()  spicy	MPVPMPPP
Pdish()  spinach	PNTPNPPP
Pdish()  tuna	POUPLPPP
Pdish()  \u91cc	SOOPOPPP
Pdish() and rice	PTQPLPPP
Pdish() comma beef	POLPVPPP
Pdish() comma chicken	PLTPQPPP
Pdish() comma energy	PPPPONTN
Pdish() comma georgia	UONPNPPP
Pdish() comma no	JPPPWPPP
Pdish() comma tomato	PTOPMPPP
Pdish() comma topped	KPPPUPPP
Pdish() with a	LPPPOVPP
Pdish() with bean	PMOPUPPP
Pdish() with cheese	PWMPLPPP
Pdish() with consomme	OSOPPPPP
Pdish() with cucumber	PLUPPPPP
Pdish() with curtido	MUOPPPPP
Pdish() with custard	OLUPPPPP
Pdish() with extra	KROPTPPP
Pdish() with fried	PWJPPPPP
Pdish() with lettuce	PTLPPPPP
Pdish() with meat	OOOPSPPP
Pdish() with peanut	PJVPPPPP
Pdish() with pepperoni	PPLPTPPP
Pdish() with pickled	PJVPPPPP
Pdish() with salad	PWJPOPPP
Pdish() with sausage	POTPMPPP
Pdish() with shredded	PTMPPPPP
Pdish() with tomato	PTMPPPPP
Pdish() with tuna	PMUPOPPP
Pdish() with youtiao	PLTPPPPP
Pdish(-  bhaat	PRRPLPPP
Pdish(-  chicken	POLPUPPP
Pdish(-  dal	OLLPYPPP
Pdish(-  dry	PPUPKPPP
Pdish(-  jalebi	PTPPLPPP
Pdish(-  omelette	PVPPJPPP
Pdish(-  rice	PTTPIPPP
Pdish(-  salad	NVQPLPPP
Pdish(-  toast	PSSPJPPP
Pdish(- and cheese	PMPPTPPP
Pdish(- and potato	PUPPKPPP
Pdish(- and rice	PRPPOPPP
Pdish(- and vegetable	PTSPIPPP
Pdish(- with minced	PONPTPPP
Pdish(- with rice	PUOPMPPP
Pdish(- with toast	OMOPVPOP
Pdish-)  #04	SPOPMPQP
Pdish-)  #w0half	PPUPOLQP
Pdish-)  #w0split	PPPPPPNS
Pdish-)  air	LTPPOPPP
Pdish-)  ayam	PKPPUPPP
Pdish-)  box	OPOPUPNP
Pdish-)  brown	NLWPOPPP
Pdish-)  chicken	PORPOPPP
Pdish-)  cooked	WOKPOPPP
Pdish-)  cup	PPPPIPWP
Pdish-)  dry	MPVPNPPP
Pdish-)  edamame	PUKPPPPP
Pdish-)  egg	PSRPJPPP
Pdish-)  figure	UPPPMPPP
Pdish-)  fishcake	PVMPMPPP
Pdish-)  frozen	YNJPPPPP
Pdish-)  ginger	PVMPMPPP
Pdish-)  jacket	PMPPTPPP
Pdish-)  long	PLTPPPPP
Pdish-)  mac	PVPPJPPP
Pdish-)  meal	KPPPVPPP
Pdish-)  nduja	PNMPUPPP
Pdish-)  no	UPOPMPPP
Pdish-)  noodle	OKRPTPPP
Pdish-)  pasta	PKPPVPPP
Pdish-)  peda	PNWPKPPP
Pdish-)  plate	RPOPTOLP
Pdish-)  pork	PMUPOPPP
Pdish-)  potato	POVPJPPP
Pdish-)  regular	PPNPNOVP
Pdish-)  rice	PSKPSPPP
Pdish-)  salmon	POLPUPPP
Pdish-)  set	JONPYPPP
Pdish-)  skinless	MONVPPPP
Pdish-)  small	QPQPOKSR
Pdish-)  steamed	LNXPOPPP
Pdish-)  stirfry	SLNPTPPP
Pdish-)  vegetable	SPTPJPPP
Pdish-)  white	NPUPMPPP
Pdish-)  zi	TNOPNPPP
Pdish-) and a	LPPPOUPP
Pdish-) and pork	PUOPLPPP
Pdish-) colon #02	OPPPPTNP
Pdish-) comma #02	OPPPPUNP
Pdish-) comma a	OPPPOMVP
Pdish-) comma bean	PMSPPPPP
Pdish-) comma chicken	PVNPLPPP
Pdish-) comma ingredient	UOMPNPPP
Pdish-) comma small	OPOPPNNU
Pdish-) comma steamed	OKXPNPPP
Pdish-) with bamboo	PUKPPPPP
Pdish-) with chai	PLTPPPPP
Pdish-) with cheese	PKQPTPPP
Pdish-) with cook	MPOPTPPP
Pdish-) with corn	PRNPPPPP
Pdish-) with extra	UPMPNPPP
Pdish-) with fried	PZGPOPPP
Pdish-) with garlic	PVLPOPPP
Pdish-) with ikan	PNSPPPPP
Pdish-) with light	POKPWPPP
Pdish-) with luncheon	PULPOPPP
Pdish-) with mash	PTLPPPPP
Pdish-) with pepper	PKUPPPPP
Pdish-) with sesame	PULPPPPP
Pdish-) with soy	PYIPOPPP
Pdish-) with sweet	PSNPPPPP
Pdish-) with tomato	ONVPMPPP
Pdish--  ayam	PWPPIPPP
Pdish--  dry	PPXPIPPP
Pdish--  meat	PPSPMPPP
Pdish--  rice	PVOPKPPP
Pdish--  vegetable	PPUPKPPP
Pdish-- and pea	PHPPXPPP
Pdish-- with chicken	PPUPKPPP
Pdrink()  can	PPPPKPUP
Pdrink()  chestnut	PPKPVPPP
Pdrink()  coconut	PNVPLPPP
Pdrink()  cracker	PLPPTPPP
Pdrink()  iced	OLKO[PPP
Pdrink()  key	OPUPLPPP
Pdrink()  lowsugar	OPTPMPPP
Pdrink()  strawberry	PLMPWPPP
Pdrink()  watermelon	POVPKPPP
Pdrink() and a	UPPPPLPP
Pdrink(-  water	OPKPVPPP
Pdrink-)  boiled	TPLPPPPP
Pdrink-)  mango	PMVPNPPP
Pdrink-)  sweet	OPVPLPPP
Pdrink-)  zero	LPNPVPPP
Pdrink-) and a	TPPPPLPP
Pdrink-) comma not	IPSPSPPP
Pdrink-) with lemon	PLTPPPPP
Pegg()  #01	PPPPPLUP
Pegg()  #exactg	PPPPPWJP
Pegg()  #w0half	OPPPTQLO
Pegg()  cheese	PKRPSPPP
Pegg()  cracked	UPNPMPPP
Pegg()  fried	NLOPWPPP
Pegg()  gravy	PPJPVPPP
Pegg()  masin	PONPTPPP
Pegg() with #unitbasket	TPPPPNOO
Pegg(-  egg	QOLOVPOP
Pegg-)  #unitslice	PPPPPWIP
Pegg-)  bacon	PMUPNPPP
Pegg-)  pork	PLOPUPPP
Pegg-)  toast	PUPPKPPP
Pegg-)  yolk	OPLPVPPP
Pegg-) and roasted	PJPPVPPP
Pegg-) comma scrambled	PPLPTPPP
Pegg-) with light	PPMPSPPP
Pegg-) with spinach	PVJPPPPP
Penergy  #exactg	TPPPPLPP
Pfat()  #unitteaspoon	PPPPPMSP
Pfat()  flavored	KPPPUPPP
Pfat()  marmite	PTPPLPPP
Pfat() comma tahini	PMOPTPPP
Pfat-)  shrimp	PLOPVPPP
Pfigure  figure	KUPPPPPP
Pfigure  layer	KOOPVPPP
Pfigure  topping	ISUOPPPP
Pfish()  #exactg	PPPPPLVO
Pfish()  #unitcup	PPPPPUKP
Pfish()  #w2	PPPPUONP
Pfish()  avocado	PLNPVPPP
Pfish()  boil	JPPPVPPP
Pfish()  brown	PWNPKPPP
Pfish()  corn	PJOPXPPP
Pfish()  cracker	PLPPTPPP
Pfish()  mayonnaise	PNLPVPPP
Pfish()  paste	OPNPTPPP
Pfish()  rice	PVOPJPPP
Pfish()  spread	JPPPVPPP
Pfish() comma baked	OOSPOPPP
Pfish() with a	LPPPSRPP
Pfish() with aunitbed	TPPPPLPP
Pfish() with basil	POKPVPPP
Pfish-)  chili	PSSPJPPP
Pfish-)  nasi	PSOPNPPP
Pfish-) comma grilled	PPLPTPPP
Pfish-) comma papadum	PJVPPPPP
Pfood1  #02	TPPPPNNP
Pfood1  feta	PPKPUPPP
Pfood1  roasted	PPUPKPPP
Pfood1  vanilla	PPLPTPPP
Pfood2  #exactg	QPPPNMUP
Pfood2  baked	TPOPMPPP
Pfood2  chicken	ONUPNPPP
Pfood2  cream	PPTPMPPP
Pfood2  filled	TPPPMPPP
Pfood2  grape	VJPPPPPP
Pfood2  march	LPPPTPPP
Pfood2  milk	POMPTPPP
Pfood2  mushroom	PRKPSPPP
Pfood2  onion	PTPPLPPP
Pfood2  only	IPOPXPPP
Pfood2  pea	OPMPTPPP
Pfood2  pork	NPMPTPPP
Pfood2  rye	PTMPPPPP
Pfood2  seed	PPKPUPPP
Pfood2  side	MPPPTPPP
Pfood2  vanilla	PPMPSPPP
Pfood2 comma #02	RPPPPKSP
Pfood2 with all	LPUPOPPP
Pfood2 with blanket	MONPWPPP
Pfood2 with horseback	MPPPTPPP
Pfood2 with milk	PLUPOPPP
Pfood3  #01	QPPPRSJP
Pfood3  #02	OPRPTNLP
Pfood3  #03	TPPPPONP
Pfood3  #05	PPOPUOOO
Pfood3  #unitcup	VPPPPJQP
Pfood3  #w2	POPPVMOP
Pfood3  bacon	SLNTPPPP
Pfood3  barbecue	OPLPUPPP
Pfood3  bean	ONKPXPPP
Pfood3  berry	UKPPPPPP
Pfood3  butter	PTQPKPPP
Pfood3  chicken	PMNPUPPP
Pfood3  coconut	POUPLPPP
Pfood3  filled	UPPPLPPP
Pfood3  hot	QOMPTPPP
Pfood3  lou	PPMPSPPP
Pfood3  made	TPPPLPPP
Pfood3  soy	PJNPXPPP
Pfood3  style	IPPPWPPP
Pfood3  zucchini	PPTPLPPP
Pfood3 colon #01	PPPPULOP
Pfood3 comma #w0half	NPPPPPUN
Pfruit()  #02	TPPPNMQP
Pfruit()  #03	MPPPNVPP
Pfruit()  #04	RPOPLQRP
Pfruit()  #exactkg	IPPPNPZO
Pfruit()  #exactlb	OPPPOPRP
Pfruit()  #w2	NPPPPNUP
Pfruit()  banana	PKQPTPPP
Pfruit()  black	PUOPLPPP
Pfruit()  cinnamon	PKPPUPPP
Pfruit()  cream	PNLPVPPP
Pfruit()  dressing	PPLPTPPP
Pfruit()  drink	KPPPUPPP
Pfruit()  energy	PPPPORLS
Pfruit()  figure	VOPPKPPP
Pfruit()  flavored	TOOPNPPP
Pfruit()  fresh	NPTPNPPP
Pfruit()  grape	PTPPLPPP
Pfruit()  jam	PJJP]PPP
Pfruit()  jelly	PNLPVPPP
Pfruit()  juice	PNLPVPPP
Pfruit()  kinako	PUPPLPPP
Pfruit()  kiwi	OWNPLPPP
Pfruit()  latte	PVPPKPPP
Pfruit()  lemonade	POMPTPPP
Pfruit()  lime	PMNPVPPP
Pfruit()  mango	PMKPXPPP
Pfruit()  papaya	PTPPLPPP
Pfruit()  peel	MPOPTPPP
Pfruit()  plum	PRRPLPPP
Pfruit()  salad	PKNPWPPP
Pfruit()  salsa	PJOPWPPP
Pfruit()  sambar	PMPPTPPP
Pfruit()  season	UPPPKPPP
Pfruit()  soda	POLPVPPP
Pfruit()  tea	OLNPWPPP
Pfruit()  vanilla	OOMPUPPP
Pfruit()  vibe	NPOPTPPP
Pfruit() and a	TPPPPMPP
Pfruit() and herb	PPLPTPPP
Pfruit() and mango	PKPPUPPP
Pfruit() colon #01	MPPPONVP
Pfruit() colon #exactg	PPPPPPUL
Pfruit() comma a	VPPPOLOP
Pfruit() comma energy	PPPPPTMP
Pfruit() comma fresh	OPUPKPPP
Pfruit() comma peeled	OPTPNPPP
Pfruit() comma simple	UPLPOPPP
Pfruit() comma skinon	SPSPJPPP
Pfruit() comma sliced	UPKPPPPP
Pfruit() with lime	OULPOPPP
Pfruit() with sour	OUMPOPPP
Pfruit-)  durian	PMOPTPPP
Pfruit-) with juice	PNUPMPPP
Pgrain()  #exactg	RPPPOMNT
Pgrain()  #unitbowl	PPPPPKWN
Pgrain()  #w0half	OPRPSKTM
Pgrain()  #w1	NPPPPRMT
Pgrain()  been	JPVPOPPP
Pgrain()  box	OPPPTPMP
Pgrain()  chili	PSOPNPPP
Pgrain()  cooked	LOXPMPPP
Pgrain()  ezme	NUOPOPPP
Pgrain()  milk	PLMPWPPP
Pgrain()  noodle	POGPZPPP
Pgrain()  salad	PJPPVPPP
Pgrain()  small	PPOPNOVN
Pgrain()  tomato	PTOPNPPP
Pgrain()  uncooked	LPTPOPPP
Pgrain()  wine	POLPUPPP
Pgrain()  \u4ed4\u7fc5	NOOPTPPP
Pgrain() comma cooked	PPUPKPPP
Pgrain() with a	TPPPPMPP
Pgrain() with fried	PQPPOPPP
Pgrain() with mushroom	PJPPVPPP
Pgrain() with raisin	PLOPUPPP
Pgrain() with tuna	PULPPPPP
Pgrain-)  #01	PPPPPKUP
Pgrain-)  #unitbowl	PPPPPNTN
Pgrain-)  #w1	LPPPPPTP
Pgrain-)  ayam	PVMPMPPP
Pgrain-)  broth	PPUPKPPP
Pgrain-)  chicken	PVMPMPPP
Pgrain-)  cooked	LPVPOPPP
Pgrain-)  sausage	PMLPVPPP
Pgrain-) comma baked	OPKPVPPP
Pgrain-) comma cooked	PPVPJPPP
Pgrain-) comma long	MPMPVPPP
Pgrain-) comma short	MPNPUPPP
Pgrain-) with pea	PMPPSPPP
Pmeasure  #03	NPOPWOMP
Pmeasure  #w0half	RPPPPKTP
Pmeasure  #w1	UPPPPNNP
Pmeasure  bowl	ONOOLQTS
Pmeasure  cheese	VJRPMPPP
Pmeasure  coated	TPPPLPPP
Pmeasure  cold	SMPPPPPP
Pmeasure  crust	OONOVPPP
Pmeasure  energy	NQPPPOSQ
Pmeasure  ginger	PSRPKPPP
Pmeasure  grilled	LTPPPPPP
Pmeasure  regular	PTPPPLPP
Pmeasure  small	SPPPRQLN
Pmeasure  up	KPPPUPPP
Pmeasure  vanilla	PPVPKPPP
Pmeasure  white	OOJPXPPP
Pmeasure comma torn	NPUPMPPP
Pmeasure with cheese	PLUPPPPP
Pmeat()  #unitbowl	PPPPPUKP
Pmeat()  #unitcup	PPPPPVKP
Pmeat()  #unitpiece	PPPPPIWP
Pmeat()  #unitslice	PPPPPJVP
Pmeat()  all	LPVPNPPP
Pmeat()  cabbage	PUPPKPPP
Pmeat()  cucumber	PVMPMPPP
Pmeat()  cutlet	OPIPXPPP
Pmeat()  dinner	KPPPUPPP
Pmeat()  filling	VPOPKPPP
Pmeat()  flavored	IPPPWPPP
Pmeat()  hot	PMOPUPPP
Pmeat()  pate	PPTPLPPP
Pmeat()  potato	PQPPOPPP
Pmeat()  ragu	PPMPTPPP
Pmeat()  roti	PUPPKPPP
Pmeat()  sauce	PPKPUPPP
Pmeat()  shank	PPLPUPPP
Pmeat()  shio	PSSPJPPP
Pmeat()  skinless	NPPVLPPP
Pmeat()  slice	PPOPVNNP
Pmeat()  small	PPPPOLUP
Pmeat()  stuffing	PRRPLPPP
Pmeat()  teriyaki	ONOPTPPP
Pmeat()  tomato	PMNPUPPP
Pmeat()  vegetable	PLPPUPPP
Pmeat()  yolk	OPUPLPPP
Pmeat() and pork	POKPVPPP
Pmeat() comma skinon	PPLPUPPP
Pmeat() comma vegetable	PLNPWPPP
Pmeat-)  #01	PPPPOJWP
Pmeat-)  #02	PPPPOF[P
Pmeat-)  #unitpiece	PPPPPLTP
Pmeat-)  baked	NSRPNPPP
Pmeat-)  mcdonald	LPPPTPPP
Pmeat-)  red	MPVPMPPP
Pmeat-)  rice	PLNPVPPP
Pmeat-)  roasted	OQSPMPPP
Pmeat-) comma coated	OPHPYPPP
Pmeat-) comma from	KPSPRPPP
Pmeat-) comma roasted	PQRPNPPP
Pmeat-) with hot	OKSPTPPP
Pmeat-) with potato	PRNPPPPP
Pmeat-) with rice	PMOPUPPP
Pmilk()  banana	PTQPKPPP
Pmilk() comma nonfat	PPUPLPPP
Pmilk-)  #exactml	PPPPPKVP
Pmilk-) colon 2%	OONPTPPP
Pmilk-) comma unsweetened	PPUPKPPP
Pmilk-) comma whole	OPLPVPOP
Pnut()  broth	PPLPTPPP
Pnut()  cream	PMNPUPPP
Pnut()  curry	PPLPUPPP
Pnut()  gravy	PPMPSPPP
Pnut()  green	PTPPLPPP
Pnut()  stirfry	PMPPTPPP
Pnut() comma dry	PLUPPPPP
Pnut(-  butter	QOLPUPPP
Pnut-)  pork	POLPUPPP
Ppotato()  energy	PPPPPPKU
Ppotato()  green	PSQPMPPP
Ppotato()  icecream	PPKPUPPP
Ppotato-)  bean	PTNPNPPP
Ppotato-) comma fresh	OPLPUPPP
Ppotato-) comma from	NPNPTPPP
Ppotato-) with cheese	PNNPTPPP
Psandwich()  animal	NPUPNPPP
Psandwich()  crisp	OTPPMPPP
Psandwich()  grilled	PKVPOPPP
Psandwich()  jr	NOOPUPPP
Psandwich()  meal	LPPPTPPP
Psandwich()  medium	SPRPLUJP
Psandwich()  no	MPUPNPPP
Psandwich()  pita	PMMPVPPP
Psandwich()  sixinch	PPOPMPUP
Psandwich() comma fastfood	OPLPUPPP
Psandwich() comma small	ONVPPMPP
Psandwich() with wheat	OPKPVPPP
Psandwich() with white	PPIPXPPP
Psandwich(- with cheese	POVPKPPP
Psandwich(- with egg	PTNPNPPP
Psandwich-)  bacon	POTPMPPP
Psandwich-)  egg	PMUPNPPP
Psandwich-)  meal	GPPPYPPP
Psandwich-)  no	MPUPNPPP
Psandwich-) comma #w0half	NPOPOPVN
Psandwich-) comma american	PPMPSPPP
Psandwich-) comma no	SPPPNPPP
Psandwich-) with barbecue	PMTPPPPP
Psandwich-) with biscuit	NOOPUPPP
Psandwich-) with fried	PLTPPPPP
Psandwich-) with multigrain	POTPOPPP
Psandwich-) with pickle	PKUPPPPP
Psandwich-) with salad	PUNPMPPP
Psandwich-) with wheat	NPOPTPPP
Psandwich-- with sub	PPSPMPPP
Psauce()  #01	PPPPPTLP
Psauce()  #02	PPPPPTLP
Psauce()  #exactg	PPPPPQMS
Psauce()  chicken	PPHPXPPP
Psauce()  green	PQMPSPPP
Psauce()  pea	PKPPVPPP
Psauce()  rice	PKNPWPPP
Psauce()  rioja	PLNPVPPP
Psauce()  scooped	UOOPLPPP
Psauce()  small	PPPPOUJS
Psauce() and a	LPPPPTPP
Psauce() with a	NPPPOTPP
Psauce-)  #unitslice	PPPPPSJS
Psauce-)  caper	PVNPLPPP
Psauce-)  rice	PUSPIPPP
Psauce-) and onion	PMKPYPPP
Psauce-) with a	UPPPOLPP
Pseller  #03	LPPPORTP
Pseller  #04	MPPPVPOP
Pseller  #05	NOOOWOOO
Pseller  #w0half	OPPPPLWO
Pseller  barbecue	ONMPVPPP
Pseller  chicken	PPIPWPPP
Pseller  figure	LPPPUPPP
Pseller  mini	OLPPUROP
Pseller  no	KPPPUPPP
Pseller  sixinch	PPPPUOLP
Pseller  small	IQPPVSMP
Pseller  sweet	PNOPSPPP
Pshake()  #exactg	OPPPUPMP
Pshake()  banana	PMVPMPPP
Pshake(-  milk	PTPPLPPP
Pshake-)  #exactg	OPPPWOKP
Pshake-)  chocolate	POWPKPPP
Pshake-)  iced	PKSPQPPP
Pshake-) comma chocolate	ONTPOPPP
Pshake-) comma nonfat	PPMPSPPP
Pshake-) with whole	OPMPVOPP
Psnack()  #03	NPPPOOTP
Psnack()  cheese	PQTPKPPP
Psnack()  chicken	PNWPKPPP
Psnack()  corn	PMUPNPPP
Psnack()  roasted	QLNPTPPP
Psnack()  shrimp	PSRPKPPP
Psnack(-  salad	PPXPHPPP
Psnack(-  salt	PPTPLPPP
Psnack-)  pack	OPOPNPTP
Psnack-)  peanut	PTOPMPPP
Psnack-)  tomato	PKVPNPPP
Psoup()  #unitbowl	OPPPPLVO
Psoup()  #unititem	PPPPPVJP
Psoup()  boiled	QUJPPPPP
Psoup()  chicken	POSPNPPP
Psoup()  level	MPWPMPOP
Psoup()  noodle	TOSPJPPP
Psoup()  rice	PVPPJPPP
Psoup()  soup	WQNRHPPP
Psoup()  spicy	PLYPLPPP
Psoup()  \u8d70\u8471	LOOWNPPP
Psoup() comma beef	PLUPOPPP
Psoup() with clam	PKVPPPPP
Psoup() with extra	UOLPPPPP
Psoup() with item	NPNPPUPP
Psoup(-  noodle	QNVPKPPP
Psoup-)  #01	PPPPPYHP
Psoup-)  #02	RPPPPSLP
Psoup-)  #w0half	NPMPPWQM
Psoup-)  ayam	POLPVPPP
Psoup-)  cup	PPPPLPUP
Psoup-)  dry	ONTPOPPP
Psoup-)  lobster	PMNPVPPP
Psoup-)  rice	PVOPLPPP
Psoup-)  soup	MNNPWPPP
Psoup-)  spice	NOVPMPPP
Psoup-)  steamed	PUKPPPPP
Psoup-)  tomato	PMWPLPPP
Psoup-) and oyster	PTPPMPPP
Psoup-) comma egg	PKVPPPPP
Psoup-) with ajitama	PLTPPPPP
Psoup-) with nasi	PMSPPPPP
Psoup-) with noodle	PNSPPPPP
Pspice()  beef	PPJPVPPP
Pspice()  chicken	PNJPYPPP
Pspice()  dressing	PPLPUPPP
Pspice()  level	PPMPUOOP
Pspice()  mayonnaise	PPIPXPPP
Pspice()  pork	PPLPTPPP
Pspice()  rice	PLKPYPPP
Pspice()  tea	OLPPVPPP
Pspice()  tofu	PPKPUPPP
Pspice() with bread	OVLPOPPP
Pspice-)  beer	PNMPTPPP
Psugar()  butter	PMNPUPPP
Psugar()  energy	JPQPUPMS
Psugar()  iced	NNMVQPPP
Psugar()  roasted	PMNPUPPP
Psugar()  soaked	TLPPPPPP
Psugar()  soy	PMNPUPPP
Psugar()  toast	PLPPTPPP
Psugar()  yoajung	TOPPMPPP
Psugar() and brown	PNMPUPPP
Psugar() with a	LPPPVMPP
Psugar() with cake	UNOPNPPP
Psweet()  #01	PPPPPKVP
Psweet()  a	SPPPONPP
Psweet()  anko	PNTPMPPP
Psweet()  banana	POJPXPPP
Psweet()  bangkit	MOOPUPPP
Psweet()  big	PPPPVPKP
Psweet()  blueberry	PLUPOPPP
Psweet()  caramel	PPUPKPPP
Psweet()  chocolate	PNWPKPPP
Psweet()  cold	PMMPVPPP
Psweet()  cooky	PNMPUPPP
Psweet()  crumble	ULMPRPPP
Psweet()  double	POLPUPPP
Psweet()  energy	PPPPOPVK
Psweet()  homemade	TOPPMPPP
Psweet()  iced	POPPQPPP
Psweet()  jam	PVOPKPPP
Psweet()  matcha	PLQPSPPP
Psweet()  milk	PROPOPPP
Psweet()  mini	OOPPIPYP
Psweet()  pack	OPPPWPJP
Psweet()  red	ONWPMPPP
Psweet()  rice	PLPPTPPP
Psweet()  shell	MPPPTPPP
Psweet()  single	UPPPKPPP
Psweet()  small	OPOPMK[O
Psweet()  sour	OOMPVPPP
Psweet()  strawberry	PMTPOPPP
Psweet()  top	IPPPWPPP
Psweet()  topping	JPPPVPPP
Psweet()  watermelon	PMTPOPPP
Psweet()  white	PPVPJPPP
Psweet() and peanut	PNPPRPPP
Psweet() and salt	PPMPSPPP
Psweet() and salty	OOMPUPPP
Psweet() comma lentil	PONPTPPP
Psweet() comma mini	NPVPPNNP
Psweet() comma pistachio	PLUPOPPP
Psweet() comma plain	NNWPMPPP
Psweet() with aunitcup	UPPPPMOP
Psweet() with bath	TONPOPPP
Psweet() with chocolate	PQKPTPPP
Psweet() with honey	OSPPPPPP
Psweet() with nutella	PMTPPPPP
Psweet() with strawberry	PSMPPPPP
Psweet(-  almond	PPTPLPPP
Psweet(-  chocolate	POMPTPPP
Psweet(-  oreo	PPUPLPPP
Psweet(-  tea	PUPPKPPP
Psweet(- with peanut	PTPPLPPP
Psweet-)  #01	OPPPOJXP
Psweet-)  #02	WPPPQNLP
Psweet-)  #w0half	QPOPOOTM
Psweet-)  bar	NPOPXPLP
Psweet-)  black	KPWPNPPP
Psweet-)  brown	PMTPOPPP
Psweet-)  chocolate	PPVPJPPP
Psweet-)  coconut	ONUPNPPP
Psweet-)  creamer	PMPPTPPP
Psweet-)  custard	POWPKPPP
Psweet-)  double	MOVPMPPP
Psweet-)  flavored	UPNPMPPP
Psweet-)  grass	PMOPTPPP
Psweet-)  green	PJUPPPPP
Psweet-)  iced	RRMPOPPP
Psweet-)  lemon	PMVPNPPP
Psweet-)  milk	OONPTPPP
Psweet-)  oat	PLNPWPPP
Psweet-)  orange	POUPLPPP
Psweet-)  peanut	PLYPKPPP
Psweet-)  pie	PPLPUPPP
Psweet-)  red	OOVPLPPP
Psweet-)  sea	PPMPTPPP
Psweet-)  set	YPPPHPPP
Psweet-)  sleigh	MPPPTPPP
Psweet-)  sweet	PMUPOPPP
Psweet-)  taro	PNVPMPPP
Psweet-) comma #w1	TPPPPMOP
Psweet-) comma lowsugar	PPMPSPPP
Psweet-) comma rice	PIXPOPPP
Psweet-) comma small	OPPPONVO
Psweet-) comma unsweetened	PPJPVPPP
Psweet-) comma vanilla	PPVPJPPP
Psweet-) with banana	PLTPPPPP
Psweet-) with berry	PULPPPPP
Psweet-) with icecream	PTLPPPPP
Psweet-) with icing	ONVPMPPP
Psweet-) with lemon	OLUPPPPP
Psweet-) with vanilla	PULPPPPP
Psweet--  cheese	PPVPJPPP
Psweet--  red	PPVPJPPP
Punknown1  #01	SPPOWKLP
Punknown1  #02	QPPOUNLP
Punknown1  #exactg	MPPPPVMP
Punknown1  #w2	QPPPPUKP
Punknown1  a	VPPPRIPP
Punknown1  added	KPORTPPP
Punknown1  apple	TMPOPPPP
Punknown1  aunitcan	SPPPPMPP
Punknown1  blue	PPMTPPPP
Punknown1  bone	MOPTPPPP
Punknown1  bread	LPPTPPPP
Punknown1  butter	JNPUTPPP
Punknown1  chili	MOPTPPPP
Punknown1  crisp	VLPPPPPP
Punknown1  drink	UPPMNPPP
Punknown1  fat	NOPUNPPP
Punknown1  fried	PNLWPPPP
Punknown1  over	MPPPTPPP
Punknown1  peanut	SONPPPPP
Punknown1  potato	WOPKOPPP
Punknown1  rice	SNLTOPPP
Punknown1  shell	JPOWPPPP
Punknown1  topping	KPPUPPPP
Punknown1  \u5976	NPPSPPPP
Punknown1  \u9999	LPPTPPPP
Punknown1 comma #02	MPPPPTPP
Punknown1 comma onion	VMMPPPPP
Punknown1 stop #01	RPPPTLOP
Punknown1 stop fried	PLPPUPPP
Punknown2  #02	VPPPPNMP
Punknown2  #03	UPPPPNNP
Punknown2  #exactkg	VPPPPLNP
Punknown2  cheese	MOOUPPPP
Punknown2  crust	LPPUPPPP
Punknown2  egg	QNLUPPPP
Punknown2  energy	ZPPPPNKM
Punknown2  milk	VLPNPPPP
Punknown2  pumpkin	VJPPPPPP
Punknown2  soup	SMPPPPPP
Punknown2  spiced	VKPPPPPP
Punknown2  sweet	MSMPSPPP
Punknown2  vegetable	POVPLPPP
Punknown2  water	SPLOSPPP
Punknown2 and cheese	TOOOOPPP
Punknown2 and turf	MPPPTPPP
Punknown2 with a	KPPPPVPP
Punknown2 with shredded	PKUPPPPP
Punknown3  #03	SPPPTMMP
Punknown3  #04	WPPPPNLP
Punknown3  #exactg	OPPPNLVP
Punknown3  #unitbite	TPPPPQKP
Punknown3  #w1	VPPPPLNP
Punknown3  #w3	UOPPNLRP
Punknown3  aka	TPPPLPPP
Punknown3  banana	KVOPPPPP
Punknown3  boiled	TLPPPPPP
Punknown3  bowl	JPPPQRSP
Punknown3  bread	VNNPOPPP
Punknown3  cabbage	PSRPJPPP
Punknown3  chee	PPMPTPPP
Punknown3  cheese	RMMOUPPP
Punknown3  chicken	ROLPSPPP
Punknown3  coffee	PLPPSPPP
Punknown3  fresh	ONNPUPPP
Punknown3  grilled	SORPLPPP
Punknown3  item	HPPPRVQP
Punknown3  khus	NPNPUPPP
Punknown3  kimchi	PLNPVPPP
Punknown3  lemon	ULLPSPPP
Punknown3  mango	PKOPVPPP
Punknown3  nasi	OSNPPPPP
Punknown3  pack	KPPPRQQP
Punknown3  peanut	PLNSTPPP
Punknown3  rice	SNPRMPPP
Punknown3  sauce	LNSPSPPP
Punknown3  smoked	PLNPUPPP
Punknown3  spicy	LPMRUPPP
Punknown3  sugar	ONJOYPPP
Punknown3  sugarfree	MSQSLPPP
Punknown3  touch	UPPPQLOP
Punknown3  tuna	PLNPVPPP
Punknown3  \u83dc	KNRPUPPP
Pvegetable()  #02	NPPPOTPP
Pvegetable()  #exactg	OPPPOPLV
Pvegetable()  #exactlb	MPPPNPVO
Pvegetable()  #unitslice	PPPPPWIP
Pvegetable()  #w0half	ORNPOWMO
Pvegetable()  #w1	VPPPOPLP
Pvegetable()  avocado	PUOPLPPP
Pvegetable()  brioch	PLOPTPPP
Pvegetable()  carrot	PSRPKPPP
Pvegetable()  cheese	PSSPKPPP
Pvegetable()  club	KPPPVPPP
Pvegetable()  corn	PSMPPPPP
Pvegetable()  curry	POJPWPPP
Pvegetable()  dal	PVPPKPPP
Pvegetable()  diluted	UPOPLPPP
Pvegetable()  energy	PPPPOPKV
Pvegetable()  gravy	PSNPOPPP
Pvegetable()  green	PMSPQPPP
Pvegetable()  juice	OLKPZPPP
Pvegetable()  lemon	PUQPJPPP
Pvegetable()  mayonnaise	PQXPHPPP
Pvegetable()  oroshi	POMPTPPP
Pvegetable()  papaya	PPMPTPPP
Pvegetable()  peanut	PQVPIPPP
Pvegetable()  pesto	PJQPUPPP
Pvegetable()  pita	PRSPKPPP
Pvegetable()  rabe	OPNPTPPP
Pvegetable()  rice	ORSPLPPP
Pvegetable()  roasted	PWMPMPPP
Pvegetable()  salad	PHMP[PPP
Pvegetable()  slaw	PNMPUPPP
Pvegetable()  small	PSPPOQJR
Pvegetable()  soy	PTQPKPPP
Pvegetable()  spinach	PLRPSPPP
Pvegetable()  steamed	RTLPNPPP
Pvegetable()  tagliatelle	PKPPUPPP
Pvegetable()  white	PVNPLPPP
Pvegetable()  \u4e1d	MONPUPPP
Pvegetable() and egg	PLPPTPPP
Pvegetable() and tomato	PLPPTPPP
Pvegetable() colon carrot	PPMPUPPP
Pvegetable() comma #exactg	PPPPPPJV
Pvegetable() comma cooked	MOKPYPPP
Pvegetable() comma cut	LPUPPPPP
Pvegetable() comma filled	KPOPVPPP
Pvegetable() comma green	ONUPNPPP
Pvegetable() comma halved	OPSPNPPP
Pvegetable() comma no	LPPPUPPP
Pvegetable() comma raw	PPUPKPPP
Pvegetable() comma side	TRMPPMPP
Pvegetable() comma small	PPPPPSIU
Pvegetable() comma yellow	PPMPSPPP
Pvegetable() stop no	MPPPTPPP
Pvegetable() stop washed	LPUPPPPP
Pvegetable() with cheese	PRLPSPPP
Pvegetable() with light	PPSPMPPP
Pvegetable() with sourdough	PLMPWPPP
Pvegetable(- with cob	ONOPUPPP
Pvegetable-)  #01	PPPPPUKP
Pvegetable-)  #02	PPPPPWJP
Pvegetable-)  #unitglass	PPPPPUKP
Pvegetable-)  #unitslice	PPPPPTLP
Pvegetable-)  chickpea	PLOPTPPP
Pvegetable-)  cream	PLPPTPPP
Pvegetable-)  dal	PSPPMPPP
Pvegetable-)  frittata	PNPPRPPP
Pvegetable-)  lemon	PUNPNPPP
Pvegetable-)  noodle	PPJPVPPP
Pvegetable-)  rice	PUPPLPPP
Pvegetable-)  roasted	UPNPNPPP
Pvegetable-)  small	PPPPPTLP
Pvegetable-) and goat	PLPPUPPP
Pvegetable-) comma cooked	NPKPXPPP
Pvegetable-) comma quartered	PPTPLPPP
Pvegetable-) with a	SPPPPMPP
Pvegetable-) with ranch	PTOPNPPP
Pvegetable-) with vinaigrette	PULPOPPP
Pyogurt()  #05	NOPPTPPP
Pyogurt()  2%	OPLPUPPP
Pyogurt()  banana	PVMPMPPP
Pyogurt()  greek	PNUPNPPP
Pyogurt()  nonfat	NOLPWPPP
Pyogurt()  orange	PKNPWPPP
Pyogurt()  yogurt	PLQPSPPP
Pyogurt-)  #02	PPPPPUKP
Pyogurt-)  #exactg	OPPPSKSP
Pyogurt-)  mango	PKVPOPPP
Pyogurt-)  pouch	PPPPTPLP
Pyogurt-)  vanilla	PNLPVPPP
Q#01  bean(-	TJRPPPPP
Q#01  bread()	SOPPNPPP
Q#01  detail	ROTOMPPP
Q#01  meat()	WLMPPPPP
Q#01size  food2	VLNPPPPP
Q#02  #02	UPPPPPLP
Q#02  #w2	PMPPPTPP
Q#02  cured()	ULOPOPPP
Q#02  meat(-	PTLPPPPP
Q#02  nut()	TOLPQPPP
Q#02  snack()	NVMPPPPP
Q#02  sweet(-	LZLPPOPP
Q#02  unknown2	OUNPOPPP
Q#02 colon #01	TPPPSKOP
Q#02 with unknown3	PTMPPPPP
Q#03  dish()	OJWPPPPP
Q#03  fruit()	MXLPPPPP
Q#03  nut()	PVKPPPPP
Q#03  snack(-	PSMPPPPP
Q#03  spice(-	PLUPPPPP
Q#03 and a	LPPPPTPP
Q#03 colon figure	RNPPPPPP
Q#04  chatter	OMRPRPPP
Q#exactg  #exact	RPPPPSKP
Q#exactg  #unit	PPPPPSNP
Q#exactg  alcohol()	TNNPPPPP
Q#exactg  bread()	MYLPOPPP
Q#exactg  dish(-	OWNPNPPP
Q#exactg  drink(-	MWNPPOPP
Q#exactg  food2	OOUPNPPP
Q#exactg  fruit()	OUNPPPPP
Q#exactg  fruit(-	PULPPPPP
Q#exactg  measure	PKROOUQO
Q#exactg  meat(-	OUOOOOOO
Q#exactg  milk(-	OTMPPPPP
Q#exactg  sandwich(-	OUMPOPPP
Q#exactg  sauce(-	OSOPOPPP
Q#exactg  sugar()	WNLPPPPP
Q#exactg  sweet()	TQMOQOOO
Q#exactg  yogurt()	PJVPPPPP
Q#exactg colon vegetable()	PVKPPPPP
Q#exactg comma detail	QTNPNPPP
Q#exactg comma fat()	PMTPPPPP
Q#exactg comma sweet()	OUNPOPPP
Q#exactg line dish(-	OTOPOPPP
Q#exactg with chatter	JRUPPPPP
Q#exactjin  #02	MOPPPUPP
Q#exactml  #w2	PTPPPLPP
Q#exactml  detail	KQUPOPPP
Q#exactml  sweet()	PSMPPPPP
Q#exactml  unknown3	KSSPPPPP
Q#exactoz  chatter	MSPPPPPP
Q#exactoz  milk(-	PMSPPPPP
Q#unitbite  a	VPPPPKPP
Q#unitbottle  food2	LUPPPPPP
Q#unitcan  detail	VLMPPPPP
Q#unitcup  detail	KRVPOPPP
Q#unitcup  measure	PUPPPKPP
Q#unitcup  unknown2	VKPPPPPP
Q#unitglass  detail	LVLSOPPP
Q#unititem  detail	RTKPPPPP
Q#unitkatori  dish()	PJVPPPPP
Q#unitserving  detail	OTMPPPPP
Q#unitserving  unknown3	IVPSOPPP
Q#unitsheet  other()	PSMPPPPP
Q#unitshot  cafe()	PLTPPPPP
Q#unitshot  detail	JPWPPPPP
Q#unitsip  chatter	ROPPPPPP
Q#unitslice  #02	PTPPPLPP
Q#unitslice  bread()	OQVOMOOO
Q#unitslice  vegetable()	PMSPPPPP
Q#unitsquare  sweet()	PTMPPPPP
Q#unittablespoon  sauce(-	PLUPOPPP
Q#unittablespoon  unknown3	NTOPPPPP
Q#unittablespoon  yogurt()	PTLPPPPP
Q#unitteaspoon  fat(-	PUKPPPPP
Q#w0half  bread()	SSLPOPPP
Q#w0half  detail	TONPPPPP
Q#w0half  food1	SKOPSPPP
Q#w0half  grain()	SMJPVPPP
Q#w0half  sweet()	NYJPNPPP
Q#w0shared  chatter	VLPPOPPP
Q#w0shared  dish()	VJPPPPPP
Q#w0shared  food2	TPOPNPPP
Q#w1  chatter	YJOPOPPP
Q#w1  energy	OOPPTQNO
Q#w1  food3	KPUPPPPP
Q#w1  measure	MPPPPPTP
Q#w1  sweet(-	MUOPPPPP
Q#w1  unknown3	VKOPPPPP
Q#w1size  snack()	SNPPPPPP
Q#w2  fruit()	LSPPQPPP
Q#w2  meat()	TJSPPPPP
Q#w2  sugar()	VJPPPPPP
Q#w2  unknown3	RMNPTPPP
Q#w3  #w4	UNOOPOOP
Q1  dish-)	PPSPMPPP
Q2  dish-)	PPUPKPPP
Q2% stop milk()	PNPPRPPP
Q^  #exact	QNPPPTOP
Q^  a	NPPPPRPP
Q^  alcohol()	RNPPPPPP
Q^  alcohol(-	IUPSPOPP
Q^  bread()	LWOPPOPP
Q^  cured()	MTPPPPPP
Q^  drink(-	KXOPPOPP
Q^  fish(-	QLSPPPPP
Q^  food3	OUOPOOPP
Q^  fruit()	TLPPPPPP
Q^  meat(-	OTOPPOPP
Q^  sandwich()	MTPPPOPP
Q^  sauce(-	KVOPPOPP
Q^  seller	QUOOONOO
Q^  snack()	JVPPPPPP
Q^  soup()	KWPPPOPP
Q^ with a	TPPPPMPP
Qa  alcohol()	MTOPPPPP
Qa  alcohol(-	LWNPPPPP
Qa  bread()	PMVOOPPP
Qa  bread(-	NMUPPPPP
Qa  cafe()	PTOPNPPP
Qa  cereal()	UJRPPPPP
Qa  drink()	PRNPPPPP
Qa  drink(-	RSMPOPPP
Qa  food1	TNOPOPPP
Qa  food3	LPUPQPPP
Qa  fruit()	MTQPOPPP
Qa  fruit(-	QIUPPPPP
Qa  grain()	VLOPPPPP
Qa  grain(-	UISPPPPP
Qa  meat()	SRKPPPPP
Qa  sandwich(-	ONWPMPPP
Qa  sauce()	VJPPPPPP
Qa  seller	KVPPPPPP
Qa  snack()	TKSPPPPP
Qa  sweet(-	PUNPOPPP
Qa  vegetable()	TOOPOPPP
Qabout  #04	GPPPPTVP
Qabout  #exact	LPPPPPPT
Qabout  #w2	LPPPPPTP
Qabout  #w4	LOPPPQUP
Qabout  aunit	MPPPPPQS
Qactually  #w2	KPPPPPUP
Qadded  a	LPPPPTPP
Qadded  cured()	NVMOPPPP
Qadded  detail	MTMOTPPP
Qafter  #w2	VPOPPPKP
Qair  food3	MNNPWPPP
Qall  fruit()	UIPPRPPP
Qalmond  #unit	PPPPPKUP
Qalmond  sweet()	PPMPTPPP
Qalphabet  soup()	TLPPPPPP
Qalphonso  fruit()	PNLPWPPP
Qamti  dish-)	PUPPLPPP
Qany  chatter	KPPSRPPP
Qapple  #unit	SPPPPRKP
Qapple  spice()	PJQPVPPP
Qapprox  energy	PPPPPPLT
Qapricot  #w0	PPPPWPJP
Qaround  #w2	TPPPPPMP
Qaround  #w3	UPPPPPLP
Qarugula  vegetable()	PNPPRPPP
Qas  a	SPPPPNPP
Qasahi  detail	PPLPUPPP
Qasize  chatter	WLOPOPPP
Qasize  detail	TJRPPPPP
Qasize  dish(-	LUPPPPPP
Qasparagus  potato()	PTOPMPPP
Qassembled  a	UPPPPKPP
Qat  #02	YPPPPKMP
Qat  #03	TOPPPOOP
Qat  #w0	UPPPPNNO
Qat  #w2	UPPPPOMP
Qat  cheese(-	SMOPPPPP
Qat  energy	MPPPPPXK
Qat  meat()	UPLPPPPP
Qat  sweet(-	WMMPOPPP
Qat  vegetable()	ULOPPPPP
Qate  #0/00	NPPPPPLV
Qate  #01	LPPPPOUP
Qate  #02	HPPPPQWP
Qate  #03	KPPPPRRP
Qate  #w1	HPPPPRVP
Qate  a	LPPPPSRP
Qate  detail	XOKPOPPP
Qate  measure	MOPPPSQP
Qattap  food3	PPMPTPPP
Qaunitbag  snack()	MWOPOPOP
Qaunitbite  sweet()	UKPPPPPP
Qaunitbite  unknown3	TLPPPPPP
Qaunitbite  vegetable()	VJPPPPPP
Qaunitbowl  detail	QOPPPPPP
Qaunitbowl  grain()	OSNPPPPP
Qaunitbowl with bean()	OLUPPPPP
Qaunitcup  detail	VNNPOPPP
Qaunitcup  food1	WLPPOPPP
Qaunitcup  food2	VLPPOPPP
Qaunitcup  spice()	ULPPPPPP
Qaunitcup  unknown2	UMOPPPPP
Qaunithandful  measure	PVNPOMPP
Qaunithandful  vegetable(-	PKUPPPPP
Qaunitknob  fat()	PKUPPPPP
Qaunitmug  detail	LTPPPPPP
Qaunitside  dish(-	OULPPPPP
Qaunitside  vegetable()	NXJPPPPP
Qaunitsplash  drink()	PKUPPPPP
Qaunitstack  #w2	OMPPPTPP
Qaunittablespoon  nut(-	PJWPPPPP
Qavocado  #w0	PPPPOKXO
Qavocado  grain()	POSPOPPP
Qavocado  grain(-	PLPPTPPP
Qayam with grain(-	PKUPPPPP
Qb  #02	RPPPPNPP
Qbacon  #02	PPPPPJVP
Qbacon  cheese()	PNLPVPPP
Qbacon  food3	PPUPKPPP
Qbad  fruit()	TMPOPPPP
Qbagel  #01	PPPPPPPP
Qbagel  food2	PNXPKPPP
Qbagel  fruit()	OUPPLPPP
Qbagel with fish()	PTMPPPPP
Qbajji  #02	PPPPOMTP
Qbakar  bread-)	POUPMPPP
Qbake comma food2	VOMPNPPP
Qball  cafe(-	PVPPKPPP
Qball  sugar(-	PMOPTPPP
Qbanana  #unit	PPPPPTLP
Qbanana  bread()	PKPPUPPP
Qbanana  cafe()	PTQPJPPP
Qbanana  cereal()	PKPPUPPP
Qbanana  chatter	VPPPKPPP
Qbanana  food3	PUNPNPPP
Qbanana  measure	PPTPPRJP
Qbanana  nut()	PUPPKPPP
Qbanana  sweet()	PMMPVPPP
Qbao with sweet()	OLUPPPPP
Qbar  #exact	SPPPSNMP
Qbar  cafe()	POVPKPPP
Qbar  chatter	TPOPMPPP
Qbar  detail	SLRPOPPP
Qbar  energy	PPPPPPVK
Qbar  sweet(-	ONTPNPPP
Qbar comma detail	OPUPLPPP
Qbar comma sweet(-	PKVPPPPP
Qbar with sweet()	PPKPUPPP
Qbarebell  sweet-)	PPUPLPPP
Qbarli  detail	NOMOVPPP
Qbarra and dish-)	PVPPJPPP
Qbean  #02	PPPPPTLP
Qbean  #unit	PPPPPRKS
Qbean  detail	NTOPOPPP
Qbean  dish()	PNOPTPPP
Qbean  grain()	POVPKPPP
Qbean  meat()	PPJPVPPP
Qbean  sauce()	PQTPKPPP
Qbean  vegetable()	PJRPTPPP
Qbean comma chatter	PPSPMPPP
Qbean comma food2	NOLPWPPP
Qbeautifully  detail	TONPPPPP
Qbeef  chatter	LPTPPPPP
Qbeef  dish()	POLPUPPP
Qbeef  sauce()	PPMPTPPP
Qbeef and meat()	POKPVPPP
Qbeef and sauce()	PLPPTPPP
Qbeef with a	UPPPPLPP
Qbeer  figure	IPPPWPPP
Qbeer  fish(-	PNMPVPPP
Qbeet  sauce()	PPJPVPPP
Qbelly  detail	RLTPNPPP
Qberry  energy	PPPPPPLU
Qbig  cheese()	VJPPPPPP
Qbig  fruit()	VKPPPPPP
Qbing  vegetable()	PMUPNPPP
Qbiryani  #unit	PPPPPMSP
Qbiryani  dish-)	PPWPJPPP
Qbiscuit  food1	JPOPWPPP
Qbite  cured()	PMUPOPPP
Qblack and detail	OPMPUPPP
Qboiling  drink()	SPLOSPPP
Qbone with meat(-	ONMPWPPP
Qboth  detail	KPUPPPPP
Qboth  measure	KPPPOPWP
Qbought  egg()	UKPPPPPP
Qbowl  #exact	OPPPPSKS
Qbowl  chatter	VOMPNPPP
Qbowl  detail	MUQPNPPP
Qbowl  food1	VPMPMPPP
Qbowl  grain()	OOXPJPPP
Qbowl  meat(-	POUPMPPP
Qbowl  nut()	NVMPOPPP
Qbowl  vegetable(-	PKUPOPPP
Qbowl colon #exact	PPPPPULP
Qbowl colon food1	VPMPNPPP
Qbowl comma measure	NPOPPOUP
Qbread  bread()	LNTPSPPP
Qbread  bread-)	PSSPJPPP
Qbread  unknown3	NTPPOPPP
Qbread comma unknown3	LTPPPPPP
Qbread with detail	NMPPUPPP
Qbread with fruit()	PLOPUPPP
Qbreakfast  energy	MPPPPPOT
Qbreast  detail	MSTPKPPP
Qbreast comma chatter	MPTPOPPP
Qbroccoli  vegetable()	PVMPMPPP
Qbrought  a	LPPPPUOP
Qbuckwheat  grain()	PPFPZPPP
Qbuldak  #02	PPPPUOLP
Qbulgur  unknown3	MVOPNPPP
Qbun  chatter	TPPPMPPP
Qbun comma measure	OPNPXOLP
Qbun with bean(-	PLUPPPPP
Qburger  #01	PPPPPLTP
Qburger  detail	MPWPLPPP
Qburger  food1	KONPXPPP
Qburger  food3	TORPKPPP
Qburned  energy	WPPPPOPJ
Qburrata  vegetable()	PTPPMPPP
Qburrito  grain(-	POKPUPPP
Qburrito  meat()	POVPJPPP
Qbutter  #unit	PPPPPLUP
Qbutter  bread()	PLRPRPPP
Qbutter  cafe(-	PUPPKPPP
Qbutter  detail	MROPRPPP
Qbutter  energy	PPPPPPJV
Qbutter  food2	PRTPJPPP
Qbutter  spice()	PVPPKPPP
Qbutter  sweet()	OMKPXPPP
Qbutter  sweet(-	PNOPTPPP
Qbutter comma nut()	PMOPTPPP
Qby  #w1	TPPPPPMP
Qcabbage  meat()	PPUPKPPP
Qcabbage  sauce()	PQTPKPPP
Qcake  #w1	TPPPPPMP
Qcake  detail	MOWPMPPP
Qcake comma unknown1	LPPPTPPP
Qcake with detail	PWJPPPPP
Qcake with nut(-	PULPPPPP
Qcame with vegetable()	QTKPPPPP
Qcan  measure	PUPPPKPP
Qcaramel  cafe(-	PMMPVPPP
Qcarb  #exact	TPPPPMPP
Qcarne with grain()	PONPTPPP
Qcarrot  meat()	PPWPIPPP
Qcarrot  vegetable()	PNMPUPPP
Qcarrot comma detail	OONPTPPP
Qcarrot comma sauce()	OOTPNPPP
Qcashew  dish()	PMPPTPPP
Qcashew  sauce()	PPLPTPPP
Qcevich  fish()	POVPKPPP
Qcha  meat()	PPLPTPPP
Qchai  detail	PPTPLPPP
Qchai with sauce()	PLUPOPPP
Qchalk and cheese()	TOOOOPPP
Qchapati  #02	PPPPPLUP
Qchashu comma unknown3	NNTPPPPP
Qcheddar  cafe()	PUPPKPPP
Qcheerio with milk(-	PRNPPPPP
Qcheese  bread()	PKQPTPPP
Qcheese  cured()	PUNPMPPP
Qcheese  detail	POMPTPPP
Qcheese  dish()	PKOPVPPP
Qcheese  food2	KOPPVPPP
Qcheese  sauce()	PNTPOPPP
Qcheese and cured()	PLPPTPPP
Qcheese comma #unit	PPPPPPUK
Qcheese comma cheese()	PNUPMPPP
Qcheese comma drink()	OUMPOPPP
Qcheese comma vegetable()	PLRPSPPP
Qcheese with detail	ONUPNPPP
Qchef  dish(-	PLNPVPPP
Qcherry  detail	TOJPSPPP
Qchicken  chatter	RTQPHPPP
Qchicken  dish-)	PQVPIPPP
Qchicken  dish--	PSPPMPPP
Qchicken  food1	NOPPTPPP
Qchicken  food2	MOOPVPPP
Qchicken  food3	MRMPVPPP
Qchicken  meat()	POHPYPPP
Qchicken  potato()	PNOPTPPP
Qchicken  potato(-	PSPPMPPP
Qchicken  sandwich-)	PSRPKPPP
Qchicken  soup(-	PMPPSPPP
Qchicken  unknown3	JNRPVPPP
Qchicken comma vegetable()	PMQPTPPP
Qchicken with dish-)	PJNPYPPP
Qchickpea  detail	OOUPMPPP
Qchilla  #02	PPPPPMTP
Qchip  chatter	TPPPMPPP
Qchip  fruit()	PVLPOPPP
Qchip  sweet(-	PLMPXPPP
Qchip  unknown3	KUPPPPPP
Qchip with sauce()	PUOPMPPP
Qchocolate  chatter	VPPPJPPP
Qchocolate  detail	JPOPWPPP
Qchocolate  fruit()	PRJPUPPP
Qchocolate  measure	PPPPUPKP
Qchocolate  spice()	PMMPVPPP
Qchocolate  spice(-	PPKPVPPP
Qchocolate  sweet()	POLPVPPP
Qchocolate comma measure	TPOPOPNP
Qchocolate with detail	PSJPTPPP
Qchow comma vegetable(-	PMSPPPPP
Qchowder with fish()	PSMPPPPP
Qchutney  cafe()	PVOPKPPP
Qchutney  chatter	VOOPLPPP
Qchutney with a	TPPPPLPP
Qcinnamon  sugar()	POKPVPPP
Qclam with spice()	POKPVPPP
Qclaw  detail	RNTPLPPP
Qcoconut  soup()	PPMPSPPP
Qcod with aunit	TPPPPLPP
Qcoffee  #w0	TPOPPONP
Qcoffee  bread()	PTPPLPPP
Qcoffee  cafe()	PNMPUPPP
Qcoffee  measure	NPSPLRRP
Qcoffee  shake-)	PTPPLPPP
Qcoffee with milk(-	PULPPPPP
Qcoffee with sauce()	OWNPLPPP
Qcoke and a	VPPPPKPP
Qcold  meat()	XKOOOPPP
Qcole  unknown1	MPPPSPPP
Qcon  unknown3	JPVPPPPP
Qcone comma detail	PPKPUPPP
Qcongee with egg()	PVKPPPPP
Qcooked  #exact	LPPPPSQP
Qcooked  aunit	UPPPPKPP
Qcooked  cheese()	PUPPKPPP
Qcooked  dish()	LTPPPPPP
Qcooked  grain()	PLPPUPPP
Qcooked  vegetable()	PSOPOPPP
Qcooked comma detail	NTLPRPPP
Qcooked with fat()	PKOPWPPP
Qcooky  food2	MNNPWPPP
Qcooky  sweet()	ULMPRPPP
Qcooky  unknown2	MPPPTPPP
Qcooky comma detail	NPIPYPPP
Qcorn  vegetable(-	PVPPKPPP
Qcorn  vegetable-)	PPWPIPPP
Qcorn with vegetable-)	ONOPVPPP
Qcosta  measure	NOPPPSPP
Qcotta  food1	TPPPLPPP
Qcouch  potato()	TNNPPPPP
Qcouscous  #exact	PPPPPQMR
Qcouscous  vegetable()	PTMPNPPP
Qcracker and cheese()	PTPPLPPP
Qcracker comma detail	PPLPTPPP
Qcracker with food1	MROPRPPP
Qcraving  meat(-	TLPPPPPP
Qcrazy  cheese()	PPKPUPPP
Qcream  cafe(-	PLPPTPPP
Qcream  sweet()	OMKPXPPP
Qcream  sweet-)	PUPPKPPP
Qcream and vegetable()	PLKPZPPP
Qcrepe with sugar()	PLUPPPPP
Qcrisp  fruit()	NVOPMPPP
Qcrisp  measure	MOOPRWMP
Qcrisp  sweet()	PVNPLPPP
Qcrumpet with sugar()	OSOPPPPP
Qcrunchy  nut(-	PNLPWPPP
Qcrushed  nut()	PPLPUPPP
Qcucumber with spice()	PSPPNPPP
Qculture  cheese(-	PMNPUPPP
Qcup  detail	MTSPLPPP
Qcurry  #exact	PPPPPTLP
Qcurry  meat()	PPLPTPPP
Qcurry  vegetable()	PPVPJPPP
Qcurry and detail	RSKPPPPP
Qcurry and dish-)	PUPPKPPP
Qcurry comma vegetable()	OMMPVPPP
Qcurry with grain(-	PULPPPPP
Qcurry with vegetable()	PVJPPPPP
Qcustard  sweet()	PLMPWPPP
Qdaikon  food3	POMPTPPP
Qdal  #02	OPPPPVKP
Qdal  chatter	QPPPOPPP
Qdal  dish(-	PUOPLPPP
Qdal  meat()	PUMPMPPP
Qdal and dish-)	PTPPMPPP
Qdaliya with vegetable()	PMTPOPPP
Qdark  vegetable()	PNPPTPPP
Qday  #01	TPPPPLPP
Qday  #02	\\PPPPJLP
Qday  #03	TPPPPMPP
Qday  food2	MPOPTPPP
Qdaz  cafe(-	PMPPTPPP
Qdaz  detail	PPJPVPPP
Qdeal  sandwich(-	PPUPKPPP
Qdevil with unknown2	MPPPTPPP
Qdidnt  measure	WPPPOLPP
Qdinner  dish()	KUPPPPPP
Qdinner  energy	OPPPPSMR
Qdinner with grain()	PMUPOPPP
Qdinner with sauce(-	PLTPPPPP
Qdipped with cafe(-	OUMPPPPP
Qdipped with food3	NOTPOPPP
Qdipped with sauce()	PVJPPPPP
Qdipped with sweet()	KMYPOPPP
Qdog  #w0	SPPPPRKP
Qdomino  food3	OOOPSPPP
Qdon  detail	WOKPOPPP
Qdosa  #02	PPPPPKUP
Qdosa  dish()	PTPPLPPP
Qdosa  unknown3	VNOPNPPP
Qdosirak  meat()	OOTPMPPP
Qdouble  detail	PMNPUPPP
Qdouble  unknown1	IPWPOPPP
Qdouble comma food3	OPUPLPPP
Qdrank  #w0	OPPPPPUM
Qdrink  detail	VORPIPPP
Qdrink  fruit()	NOWPLPPP
Qdrink comma detail	PPLPUPPP
Qdrumstick comma detail	PPJSSPPP
Qdry  unknown3	XPLPLPPP
Qduck  food1	JPPPWPPP
Qdurian  #02	PPPPPLTP
Qeating  a	MPPPPSPP
Qegg  #01	OPPPPLVP
Qegg  #02	QPPPOMSP
Qegg  #exact	PPPPPWJP
Qegg  #w0	OPPPTQMO
Qegg  dish-)	PSUPIPPP
Qegg  egg(-	PMNPTPPP
Qegg  food3	QQTPJPPP
Qegg  measure	OORPSPJR
Qegg  meat()	SPVPGPPP
Qegg and detail	RJRPRPPP
Qegg comma cured()	PJVPPPPP
Qegg line sauce()	PNRPPPPP
Qegg with a	LPPPRRPP
Qegg with sauce(-	PLSPQPPP
Qenergy  #exact	UPPPPKPP
Qenergy  aunit	TPPPPPLP
Qenergy  chatter	YIPPNPPP
Qenergy  sweet()	MSPPPPPP
Qenergy  unknown3	ULPPPPPP
Qenergy line food3	VNNPOPPP
Qenjoyed  a	JPPPPVPP
Qess  a	UPPPPKPP
Qextra  #05	KOPPPPPV
Qextra  #w1	IPPPPPXP
Qextra  a	KOPPQSSP
Qextra  aunit	LOPPPQUO
Qextra  bean(-	PVNPMPPP
Qextra  bread()	OUNPNPPP
Qextra  cheese()	OVONNPPP
Qextra  detail	QOGOZPPP
Qextra  egg()	MZNMNPPP
Qextra  fish(-	PTNPOPPP
Qextra  food2	JXNPPPPP
Qextra  meat()	LVPPOPPP
Qextra  meat(-	PTKPQPPP
Qextra  sauce()	MZNOLPPP
Qextra  vegetable()	MXNONPPP
Qfafda  dish-)	PTPPLPPP
Qfage  detail	MPKPYPPP
Qfan  detail	MNUPPPPP
Qfarmhouse  drink(-	PUPPKPPP
Qfastfood comma measure	OPNPVONP
Qfat  chatter	LPPPVPPP
Qfat  detail	RNLPUPPP
Qfeta  egg()	PMPPTPPP
Qfever  food1	LPOPUPPP
Qfig  sugar()	PMQPSPPP
Qfigure  chatter	LPQOUPPP
Qfigure  figure	KUPPPPPP
Qfigure  food3	ZLMOOPPP
Qfigure  measure	IPUPOSQP
Qfilled with detail	MOVPOPPP
Qfilled with food3	NOTPPPPP
Qfilled with fruit()	NNVPOPPP
Qfilled with grain()	PKQPTPPP
Qfilled with sugar()	PMSPPPPP
Qfillet  #02	PPPPOJWP
Qfillet  detail	RPSPKPPP
Qfinely  detail	NONPUPPP
Qfinger comma detail	PPLPTPPP
Qfinish  soup()	LPPTPPPP
Qfish  grain()	PJPPVPPP
Qfish and dish-)	RMPPSPPP
Qfish comma snack()	PJVPPPPP
Qfishcake with vegetable()	PTLPPPPP
Qfit  measure	PPPPSPMP
Qfluffy  #w2	OVPPPLPP
Qfoam  cafe(-	PMOPTPPP
Qfor  #w1	SPPPPQLP
Qfor  aunit	VPPPPJOR
Qfor  cafe()	XIPPPPPP
Qfor  sweet()	UMOPOPPP
Qfrancomanca  unknown1	LPPPTPPP
Qfrappuccino  measure	NPPPNOVP
Qfreekeh  detail	RRQPKPPP
Qfrench  detail	PPMPTPPP
Qfresh  fruit()	PNOPTPPP
Qfried  dish-)	PMMPWPPP
Qfried  vegetable(-	PMPPSPPP
Qfrittata  measure	PSPPIPSP
Qfrom  #02	LPPPPVOP
Qfrom  #exact	OPPPPULP
Qfrom  #unit	OPPPPTJT
Qfrom  a	VPPPPMOP
Qfrom  aunit	XPPPPPJP
Qfrom  cafe()	NOUPOPPP
Qfrom  detail	JOTOTPPP
Qfrom  dish()	ZNJOOPPP
Qfrom  dish(-	YKMPOPPP
Qfrom  measure	VPNPROLP
Qfrom  sauce()	UOLPPPPP
Qfrom  seller	TOOOPPOP
Qfrom  unknown2	MPTPPPPP
Qfrom  vegetable()	MPSPPPPP
Qfrozen  #w1	VPPPPPKP
Qfrozen  fruit()	PMKPWPPP
Qfru  fruit()	PMNPUPPP
Qfrugra  #exact	PPPPPMSP
Qfruit  chatter	JPPPVPPP
Qfruit  detail	OONPUPPP
Qfruit comma detail	OPLPUPPP
Qfry  #02	OPPPPLUP
Qfry  chatter	TPPPMPPP
Qfry  drink(-	PRQPMPPP
Qfry  energy	PPPPPPLT
Qfudge  sweet()	OMJPYPPP
Qfull  measure	IPPPOSVP
Qfull  sweet()	KPUPPPPP
Qgai comma grain(-	PNRPPPPP
Qgarden  detail	ULPPPPPP
Qgarlic  grain()	PLMPWPPP
Qgingerbread  food1	LPPPUPPP
Qgive  a	TPPPPLPP
Qgiven  aunit	TPPPPLPP
Qglace and grain()	PUKPPPPP
Qglenfiddich  #03	MPPPUPNP
Qglossy  fruit()	LUOPPPPP
Qgood  egg()	UMNOPPPP
Qgoreng  dish-)	PNLPVPPP
Qgoreng  seller	LPPPTPPP
Qgoreng  unknown3	WOOPKPPP
Qgrabbed  a	MPPPPSPP
Qgrape  food1	TPPPLPPP
Qgrape  sugar()	PNLPVPPP
Qgrated  vegetable()	PPMPSPPP
Qgreen  fruit()	PMLPWPPP
Qgreen comma detail	OPNPTPPP
Qgreen stop sauce(-	PLPPTPPP
Qgreen stop unknown1	MPPPTPPP
Qgrilled  fish()	PNNPTPPP
Qground  meat()	PPLPTPPP
Qguava with food2	OUMPOPPP
Qgum  fruit()	PMTPOPPP
Qguo  detail	KPVPOPPP
Qgyro  bread()	PMNPTPPP
Qgyudon  measure	OPMPNPVP
Qhad  #01	JPPPPQRS
Qhad  #02	GPPPPPWS
Qhad  #03	JPPPPQUP
Qhad  #w0	LPPPPPWN
Qhad  #w1	KPPPPPVP
Qhad  #w2	VNOPPLRP
Qhad  #w3	LOPPPQUP
Qhad  aunit	QOOPPMSQ
Qhad  cafe()	IWPPPPPP
Qhad  fruit()	KTPPPPPP
Qhad  measure	KSPPPQRP
Qhad  sandwich()	UKPPPPPP
Qham  #exact	PPPPPKUP
Qharissa  meat()	POHPXPPP
Qhave  #w2	LPPPPPTP
Qhazelnut  sauce()	PPNPRPPP
Qheirloom  vegetable()	PPMPSPPP
Qher  potato()	MTPPPPPP
Qhim  a	TPPPPLPP
Qhomemade with milk(-	PNMPUPPP
Qhoney  detail	PMNPUPPP
Qhoney  fat()	PNOPSPPP
Qhoney  nut()	PWNPKPPP
Qhoneycomb  sweet()	TOPPMPPP
Qhoroyoi  fruit()	PNTPMPPP
Qhot  detail	PPVPKPPP
Qhot  sauce(-	VMOOOPPP
Qhummus and vegetable()	OVQPKPPP
Qiced  chatter	VPOPKPPP
Qiced  unknown3	NPVPKPPP
Qicing with sweet()	UNOPNPPP
Qidli  #01	PPPPPKUP
Qidli  #02	PPPPPLTP
Qim with a	TPPPPLPP
Qinhaled  a	MPPPPSPP
Qinjera  unknown3	NVNPOPPP
Qinside  measure	RPPPSMNP
Qinto  detail	LPUPPPPP
Qinto  figure	KPPPUPPP
Qinto  measure	PPOPWOLO
Qis  egg(-	VLNPPPPP
Qits  fruit()	VOLPPPPP
Qits  sweet()	SPMPPPPP
Qjagariko  snack-)	PPXPHPPP
Qjelly  chatter	JPQPUPPP
Qjelly  fruit()	POTPMPPP
Qjelly with a	OPPPUKPP
Qjelly with fruit()	OLUPPPPP
Qjerry  fruit()	PPKPUPPP
Qjjigae with soup()	OLTPPPPP
Qjuice  detail	VPLPNPPP
Qjuicy  detail	OUPPMPPP
Qjump  chatter	MPPPTPPP
Qjust  a	LPPPPTPP
Qjust  fruit()	OMTPPPPP
Qkahlua  cafe()	PPTPLPPP
Qketchup  grain()	PPLPTPPP
Qkhachapuri comma food3	UONPNPPP
Qkhus  unknown3	NPNPUPPP
Qkielbasa  food2	PSPPMPPP
Qkimchi  bean()	PMNPUPPP
Qkingsmill  #0/001	NOOPUPOP
Qkoala  unknown1	LPPPTPPP
Qkon  food3	PPMPSPPP
Qkopi  detail	NPIPYPPP
Qkorma colon detail	UPMPNPPP
Qkronenbourg  alcohol()	PNNPTPPP
Qkueh  dish-)	PPTPLPPP
Qkueh  nut()	PNUPMPPP
Qkueh  unknown3	MOOPUPPP
Qlaksa with grain()	PLUPOPPP
Qlamb  dish()	PPKPUPPP
Qlamb  vegetable()	PPUPKPPP
Qlamb comma detail	OOLPVPPP
Qlasagna  vegetable()	STNPKPPP
Qlasagna with food2	QOMPSPPP
Qlater  a	MPPPPTPP
Qlatte  #unit	PPSPPRKP
Qlatte  chatter	VOOPLPPP
Qlatte  detail	LO[OKPPP
Qlatte  fruit()	PWLPMPPP
Qlatte  measure	PPOPMNWP
Qlatte  milk(-	POTPMPPP
Qlatte  sweet()	PUOPLPPP
Qlatte  unknown3	RNQRLPPP
Qlatte and a	VPPPPKPP
Qlatte comma measure	MPPPPPUO
Qlatte with milk(-	PLVPOPPP
Qlean  chatter	MPPPTPPP
Qleft  #w0	TPOPPMOS
Qleft  aunit	WPPPPLMP
Qleft  sweet()	KUPPPPPP
Qleftover  grain()	PMVPNPPP
Qleftover  meat()	KUQPPPPP
Qleftover  potato()	MOVPNPPP
Qleg  detail	PPUPKPPP
Qlemak  dish--	PUPPLPPP
Qlemak with dish-)	POKPVPPP
Qlemon  fruit()	PMMPVPPP
Qlemon  sauce()	PSMPOPPP
Qlemon and spice()	PMMPWPPP
Qlemongrass  bean()	PPKPUPPP
Qlemongrass  meat()	PPJPVPPP
Qlentil  detail	OPUPMPPP
Qless  detail	PPJPVPPP
Qlettuce  chatter	LOOPUPPP
Qlettuce  cheese()	PQRPLPPP
Qlettuce  sauce()	PPWPIPPP
Qlevel  #02	RPOPWOJO
Qlike  #03	IPPPPSRR
Qlike  #04	KPPPPPVP
Qlike  #w3	LPPPPRTP
Qlike  #w4	KPPPPSRP
Qlike  a	[PPPPCRP
Qlike  fish()	UMOOPPPP
Qlime  grain()	PPJPVPPP
Qlime  sauce()	POJPWPPP
Qlittle  fruit()	KQTPPPPP
Qlog  a	KPPPPUPP
Qlong  food2	MOOPUPPP
Qlorraine  measure	PPPPLOUP
Qlost  #exact	UPPPPKPP
Qlowfat colon detail	OPMPTPPP
Qlowsugar  detail	OOWQJPPP
Qlox  chatter	JPPPVPPP
Qlox  sauce(-	PUOPLPPP
Qlunch  dish()	IXPPPPPP
Qlunch  dish(-	KVMPSPPP
Qlunch  energy	NOPPPPOT
Qlunch  soup()	KUPPPPPP
Qluwei  vegetable()	POTPLPPP
Qm  detail	KPUPPPPP
Qmac and dish-)	PMPPTPPP
Qmackerel  #w0	OPLPPVOP
Qmackerel with bread()	PUOPLPPP
Qmade  dish()	GYPPPPPP
Qmade  dish(-	IWPPPPPP
Qmade  soup(-	KUPPPPPP
Qmade  sweet(-	KUPPPPPP
Qmaggi with vegetable()	PULPOPPP
Qmagnum  detail	POLPUPPP
Qmango  food2	NOKPXPPP
Qmango  fruit()	PSRPKPPP
Qmango  nut(-	PVMPMPPP
Qmango  sauce()	PMOPUPPP
Qmaple and sugar(-	PNMPUPPP
Qmarrickville  sandwich(-	TPLPPPPP
Qmartini  #02	UPPPOPLP
Qmasala  detail	SPNPOPPP
Qmasala  potato()	PPJPVPPP
Qmash  vegetable()	PROPOPPP
Qmata  grain()	PNMPVPPP
Qmatcha with sauce()	PLUPPPPP
Qmate  sweet-)	PPVPJPPP
Qmayam with fruit()	PTLPPPPP
Qmayonnaise  chatter	LRPPRPPP
Qmayonnaise  dish()	PJMPYPPP
Qmayonnaise  potato(-	PMPPTPPP
Qmayonnaise with a	KPPPOWPP
Qme  #02	JPPPPVPP
Qmeat  chatter	NPOPTPPP
Qmeat and vegetable()	PLPPTPPP
Qmeat comma detail	PPJOWPPP
Qmeat comma vegetable()	PKOPVPPP
Qmeatball  #02	PPPPPMTP
Qmeatball  detail	OPLPUPPP
Qmeatball  sauce()	PLRPSPPP
Qmeatloaf with meat()	PPLPTPPP
Qmelon  fruit()	PTPPLPPP
Qmelt with sandwich-)	PPVPKPPP
Qmeringue  sauce()	PPUPKPPP
Qmi  detail	PLUPPPPP
Qmian  soup-)	PPUPKPPP
Qmian with egg()	PNRPPPPP
Qmilk  #exact	PPPPOLXO
Qmilk  cafe()	PNOPTPPP
Qmilk  cafe(-	PLOPUPPP
Qmilk  chatter	SPUPIPPP
Qmilk  fruit()	PVPPJPPP
Qmilk  sugar()	PXPPHPPP
Qmilk  yogurt()	PNPPRPPP
Qmilk and a	MOPPPTPP
Qmilk and chatter	XLMPOPPP
Qmilk and fruit()	PTLPPPPP
Qmilk and sugar(-	PVJPPPPP
Qmilk colon detail	OOMPUPPP
Qmilk comma measure	NPPPSONS
Qmilo with milk()	PULPPPPP
Qmince  grain()	PUPPLPPP
Qmince and dish-)	PUPPKPPP
Qminced  meat()	PPMPSPPP
Qmint  sauce()	PNKPXPPP
Qminus  chatter	JPPVPPPP
Qminus  food2	LPPUPPPP
Qminus  potato()	LONWPPPP
Qmix  nut()	POVPKPPP
Qmom  chatter	MPPPSPPP
Qmomo  detail	KPUPPPPP
Qmoong  bean()	PPIPWPPP
Qmorning  cafe()	VJPPPPPP
Qmushroom  #exact	OPPPOQJV
Qmushroom  dish-)	PSSPIPPP
Qmushroom  vegetable()	PKPPUPPP
Qmushroom comma chatter	NPMPVPPP
Qmushroom comma detail	PPVPKPPP
Qmustard  vegetable()	PNNPTPPP
Qmy  bread()	SMPPPPPP
Qmy  bread(-	ULOPPPPP
Qmy  cafe()	G[NPPPPP
Qmy  cafe(-	KZLPOPPP
Qmy  food2	TOOPNPPP
Qmy  grain()	UNPPPMPP
Qmy  measure	UPPPOPMP
Qmy  sandwich(-	JVPPPPPP
Qmy  sugar()	ULOOPPPP
Qnaengmyeon  grain()	PNVPMPPP
Qnatural  nut()	PPLPTPPP
Qneep  potato()	PTPPLPPP
Qnight  meat()	KUPPPPPP
Qnigiri  #02	PPPPPLUP
Qno  #01	QPPOWMLP
Qno  #02	SPPOVLLP
Qno  bread()	MNNTSPPP
Qno  chatter	MPORRPPP
Qno  detail	KPPXNPPP
Qno  dish()	LOPVPPPP
Qno  fat()	KOPWPPPP
Qno  food2	HPOZOPPP
Qno  food3	KPOXOPPP
Qno  fruit()	TMPOPPPP
Qno  grain()	PONSPPPP
Qno  sauce(-	OLMYOPPP
Qno  sugar()	JOOYPPPP
Qno  unknown3	KPOWPPPP
Qno  vegetable()	NOOUOPPP
Qno  vegetable(-	PMNUPPPP
Qno stop #01	RPPPTLOP
Qnonfat colon detail	POMPUPPP
Qnoodle  #unit	PPPPPJVP
Qnoodle  #w0	PPPPPMTP
Qnoodle  chatter	WONPMPPP
Qnoodle  detail	OPXPKPPP
Qnoodle  dish()	RKLPWPPP
Qnoodle  dish(-	PPTPLPPP
Qnoodle  dish-)	OPMPTPPP
Qnoodle  food1	OOTPNPPP
Qnoodle  food2	TPOPMPPP
Qnoodle  food3	OPUPLPPP
Qnoodle  sauce(-	PWLPMPPP
Qnoodle  soup()	PNVPLPPP
Qnoodle  vegetable()	PHTPTPPP
Qnoodle with egg()	PUKPPPPP
Qnoodle with milk()	PKUPPPPP
Qnoodle with sauce(-	PJUPRPPP
Qnoodle with vegetable()	ONUPNPPP
Qnot  a	PPPPSMPP
Qnot  detail	WPKOPPPP
Qnugget  #03	MPPPOPTP
Qnut comma chatter	SPRPKPPP
Qo  detail	NPKPYPPP
Qoat  #exact	UPPPPRJP
Qoat  #unit	PPPPPJVP
Qoat  cafe()	OLOPWPPP
Qoat  chatter	WPOPJPPP
Qoat  grain()	PNOPTPPP
Qoat  nut()	PMUPNPPP
Qoat  nut(-	PJWPOPPP
Qoat  unknown3	KOSPTPPP
Qoat and sugar()	PKPPUPPP
Qoat comma chatter	TPNPOPPP
Qoat with food3	NVLPPPPP
Qoatcake with cheese()	PSMPPPPP
Qoatmeal  detail	QVJPOPPP
Qoatmeal  measure	PPPPVMMP
Qoatmeal  unknown3	VNOPMPPP
Qoaxaca  cheese()	PPJPVPPP
Qoff  a	UPPPPKPP
Qoff  energy	UPPPPPPK
Qoff stop detail	MSPPPPPP
Qold  grain()	PPLPTPPP
Qomelette  cured()	PUMPOPPP
Qomelette  food3	TNOPNPPP
Qomelette  vegetable()	SSOPKPPP
Qomelette with #w2	PPMPPTPP
Qomelette with bread()	PSOPOPPP
Qone  energy	PPPPVOLP
Qonigiri with vegetable()	PKVPPPPP
Qonion  food3	PSSPKPPP
Qonion  sauce(-	PKQPTPPP
Qonion  unknown3	LRMPVPPP
Qonion with a	LPPPOUPP
Qonly  #w0	MPOPPRVL
Qonly  a	LPPPPTPP
Qoolong  detail	NPUPNPPP
Qopened  aunit	SPPPPMPP
Qorange  sugar()	PMNPVPPP
Qorange comma detail	UPMPNPPP
Qother  #w0	UPPPRPKN
Qout  cafe()	TLPPPPPP
Qout  cured()	MPMVPPPP
Qout  measure	VPPPPPKP
Qout  vegetable()	KOPVPPPP
Qover  a	IPPPPWPP
Qover  grain()	KWSNNPPP
Qover  milk()	NNUOPPPP
Qover  vegetable(-	OVKPPPPP
Qoyster  snack()	PLPPTPPP
Qp  #unit	TPPPPLPP
Qpancake  fruit()	PVKPOPPP
Qpapaya  chatter	MPPPSPPP
Qpapaya  dish()	PMPPTPPP
Qparmesan  #unit	PPPPPULP
Qparmesan  sauce()	PPTPLPPP
Qpast  #w2	SPPPPPMP
Qpasta with a	TPPPPLPP
Qpasta with sauce()	PVLPNPPP
Qpasta with sauce(-	PJSPSPPP
Qpaste  vegetable()	PPTPLPPP
Qpastrami with sandwich-)	OMNPWPPP
Qpav comma dish(-	PLTPPPPP
Qpeach  drink(-	PKPPVPPP
Qpeach  unknown3	NPNPUPPP
Qpeach and sauce()	RSOPMPPP
Qpeach with drink()	PNUPMPPP
Qpear comma detail	OPVPLPPP
Qpeeled and detail	RPSPLPPP
Qpenne with sauce(-	PUNPMPPP
Qpepero  sweet-)	PPTPLPPP
Qpepper  detail	QOLPTPPP
Qpepper comma grain()	SSKPPPPP
Qpepper with grain()	PKTPRPPP
Qper  measure	WPPPOPKP
Qpesto  #exact	PPPPPPMS
Qpickled  vegetable()	POJPWPPP
Qpie  measure	PPOPKPVP
Qpie  sauce()	PVMPMPPP
Qpie comma bean()	PNNPTPPP
Qpie comma unknown1	UPPPKPPP
Qpie with vegetable()	PVKPPPPP
Qpig with food2	MONPWPPP
Qpigeon  vegetable()	OPMPTPPP
Qpillowy  detail	MSPPPPPP
Qpiping  detail	UMPPOPPP
Qpizza  meat()	POUPLPPP
Qpizza with detail	KPOPWPPP
Qpizza with sauce(-	PULPOPPP
Qpizza with vegetable()	OMUPOPPP
Qplate with sauce()	PLVPNPPP
Qplump  detail	LUPPPPPP
Qpm  fruit()	MTPPPPPP
Qpoh  egg()	PNLPVPPP
Qpok  dish-)	PPTPLPPP
Qpop  fruit()	PLVPNPPP
Qpopcorn  measure	SPPPJPSP
Qpork  detail	SPOPOPPP
Qpork  food2	NPKPXPPP
Qpork  food3	POUPMPPP
Qpork  sauce()	PPMPSPPP
Qpork  soup()	POLPUPPP
Qpork  soup-)	PPVPJPPP
Qpork and vegetable()	PMNPVPPP
Qpork comma detail	OPKPVPPP
Qpot  chatter	UPPPKPPP
Qpot with nut()	PULPPPPP
Qpotato  potato()	PIOPWPPP
Qpotato  soup(-	PKPPVPPP
Qpotato  vegetable()	PSQPLPPP
Qpotato comma chatter	MPNPVPPP
Qpotato with dish(-	PSNPPPPP
Qpotato with dish--	OWNPMOPP
Qpotpy with a	VPPPPKPP
Qpre  detail	MPNPUPPP
Qprepared  a	KPPPPUPP
Qprotein  #exact	UPPPWKKO
Qprotein  meat()	PPVPJPPP
Qpuffed  grain()	PPKPUPPP
Qpumpkin  bean()	PVOPKPPP
Qpumpkin  cheese()	PKPPUPPP
Qpumpkin  unknown3	NTRPLPPP
Qpupusa with unknown3	MUOPPPPP
Qquartersugar  detail	OOVQKPPP
Qquesadilla comma chatter	VPJPPPPP
Qquinoa  detail	MPUPNPPP
Qr colon #01	PPPPULOP
Qraita  #unit	OPPPPVKP
Qraita  chatter	UPPPKPPP
Qramen  measure	OPPPMPUP
Qramen with egg()	PLTPPPPP
Qramyeon with egg()	PTLPPPPP
Qratatouille  vegetable()	PPUPKPPP
Qravioli with food2	OVKPOPPP
Qraw  chatter	XPPPIPPP
Qraw  fruit()	POLPUPPP
Qready  chatter	IPPPWPPP
Qready  detail	OPMPUPPP
Qreese  measure	PPOPWPKP
Qrhubarb  yogurt(-	PUPPLPPP
Qrib  grain()	PLPPUPPP
Qrice  #02	PPPPPVKP
Qrice  #05	MOPPPPUP
Qrice  #exact	SPPPPLMS
Qrice  #unit	PPPPPJWP
Qrice  #w0	NPVPPLTM
Qrice  alcohol()	POLPUPPP
Qrice  bean()	PUOPLPPP
Qrice  chatter	UOQPMPPP
Qrice  cured()	RNIPWPPP
Qrice  detail	ORNTNPPP
Qrice  dish(-	TKWPJPPP
Qrice  food1	UPPPLPPP
Qrice  food3	TSMPLPPP
Qrice  grain()	OOLPVPPP
Qrice  grain(-	PKUPPPPP
Qrice  measure	NPQPTNPO
Qrice  meat()	OQVPKPPP
Qrice  milk()	PLLPXPPP
Qrice  sweet()	NMRPSPPP
Qrice  vegetable()	PUQPKPPP
Qrice and bean(-	PKPPVPPP
Qrice and dish()	PUPPKPPP
Qrice and dish-)	PNPPSPPP
Qrice and soup(-	PULPPPPP
Qrice comma #unit	PPPPPPJW
Qrice comma sauce()	PUKPPPPP
Qrice with detail	SNJPVPPP
Qrice with egg()	PMUPNPPP
Qrice with egg(-	PULPOPPP
Qrice with grain(-	PLTPPPPP
Qrice with sauce(-	PLSPRPPP
Qrice with soup(-	PWLPNPPP
Qrice with spice()	OXJPOPPP
Qrice with vegetable()	PPMPTPPP
Qricotta  dish()	PMPPTPPP
Qricotta  fruit()	PSMPPPPP
Qripe  fruit()	LTRPOPPP
Qroasted  nut()	PMOPTPPP
Qroasted comma detail	PPRPNPPP
Qrojak with bread()	PLTPPPPP
Qroll  #exact	PPPPPTMP
Qroll  dish(-	PVLPNPPP
Qroll  sauce()	PULPOPPP
Qroll  vegetable()	PJOPWPPP
Qroll comma bread(-	PMNPVPPP
Qroll with cured()	PMTPOPPP
Qroll with cured(-	PMTPPPPP
Qroll with meat()	PNVPMPPP
Qroll with unknown3	SOOPPPPP
Qrooibo  cafe()	PLPPUPPP
Qroom  unknown1	LPPPTPPP
Qroot  alcohol()	ONMPVPPP
Qrose  sugar()	PPKPUPPP
Qroyale comma food3	OOSPNPPP
Qrum and drink(-	PLPPSPPP
Qrum and fruit()	PNMPUPPP
Qsaid  #exact	LPPPPTPP
Qsalad  #01	SPPPPTJP
Qsalad  #exact	PPPPPSNO
Qsalad  bread(-	PJOPWPPP
Qsalad  cafe()	PTOPMPPP
Qsalad  dish(-	PMMPVPPP
Qsalad  grain()	PJVPPPPP
Qsalad  meat-)	PUPPKPPP
Qsalad  sandwich(-	PPNPRPPP
Qsalad  vegetable()	PMRPRPPP
Qsalad colon #exact	PPPPPSMP
Qsalad comma unknown1	KPPPUPPP
Qsalad with a	TPPPSIPP
Qsalad with cheese()	PLPPTPPP
Qsalad with dish-)	POUPLPPP
Qsalad with fish(-	POLPUPPP
Qsalad with sauce()	OTKPRPPP
Qsalad with sauce(-	POMPTPPP
Qsalmon  detail	OMUPOPPP
Qsalmon  food3	ONMPVPPP
Qsalmon  vegetable()	PLOPUPPP
Qsalmon and dish-)	PVPPJPPP
Qsalmon and grain()	PSPPNPPP
Qsalmon and sauce(-	PMPPSPPP
Qsalsa  alcohol()	PLNPVPPP
Qsalt  cafe()	PMPPTPPP
Qsandwich  bread(-	PMVPLPPP
Qsandwich  snack(-	PVMPMPPP
Qsandwich  vegetable()	PSMPPPPP
Qsandwich comma cheese(-	PMMPVPPP
Qsandwich with bread()	PNXPLPPP
Qsandwich with detail	RPLPSPPP
Qsandwich with food2	MORPSPPP
Qsandwich with food3	NOUPNPPP
Qsandwich with fruit()	PNSPPPPP
Qsandwich with sweet()	NONPVPPP
Qsardine  bread()	PTOPMPPP
Qsardine with bread()	OLOPUPPP
Qsauce  #unit	PPPPPQMR
Qsauce comma #unit	PPPPPPKU
Qsauce comma sauce(-	PJOPVPPP
Qsausage  #02	PPPPNMUP
Qsausage with vegetable()	PKUPPPPP
Qsauteed  vegetable()	PMOPUPPP
Qseafood  unknown2	LPPPTPPP
Qseat  #unit	VPPPPMMP
Qseed  chatter	KPPPUPPP
Qserving  detail	MVOPOPPP
Qset  a	OPPPVKPP
Qset  grain()	PNUPNPPP
Qset with grain()	PLUPPPPP
Qshake  detail	MPVPNPPP
Qshake comma detail	OPJPWPPP
Qshake comma sweet()	ONTPOPPP
Qshandy  alcohol()	PPTPLPPP
Qshandy comma #w0	UPPPPMOP
Qshaobing with sandwich-)	PTNPNPPP
Qshot  spice()	POVPKPPP
Qshredded  vegetable()	POLPUPPP
Qshrimp  dish()	PNNPTPPP
Qshrimp  food2	OPLPVPPP
Qshrimp  meat()	PPUPKPPP
Qshrimp comma detail	PPSPMPPP
Qsiakap  #w2	OPPPUONP
Qside  chatter	KPPPUPPP
Qsince  detail	UONPPPPP
Qsingle  measure	JPPPOQWP
Qsixinch with cheese()	PLUPPPPP
Qsized  measure	KPPPPUQP
Qskin with cheese()	PNNPTPPP
Qskip  sauce(-	NMNXOPPP
Qskipped  potato()	VMPMPPPP
Qslice  food2	OPUPLPPP
Qsliced  bread()	VNPPMPPP
Qslurped  a	MPPPPSPP
Qsmall  detail	LQTPPPPP
Qsmall  grain()	OLRPNRSP
Qsmall  measure	LNOPMQTV
Qsmoothy  food2	VPOPKPPP
Qsmoothy with measure	OPMPUOPP
Qsnack  #01	UPPPPKPP
Qsnack  #02	UPPPPLOP
Qsnapple  fruit()	PJOPVPPP
Qsoba  detail	LPUPOPPP
Qsoda  drink()	PNMPTPPP
Qsoda  sweet()	OPTPNPPP
Qsoft  bread()	LVPPOPPP
Qsome  egg()	MMWPPPPP
Qsome  fruit()	IYOPPPPP
Qsome  vegetable()	KWOOOPPP
Qsorry  #02	KPPPPPUP
Qsotteok  dish()	SPPPMPPP
Qsoup  bread()	PSPPNPPP
Qsoup  detail	USIPOPPP
Qsoup  dish()	PNTPOPPP
Qsoup  food2	UPNPMPPP
Qsoup with detail	OMUPOPPP
Qsoup with dish()	PMSPPPPP
Qsoup with soup(-	PVJPPPPP
Qsoup with soup-)	PMVPMPPP
Qsour  fruit()	UJOPSPPP
Qsour  meat()	OPMPUPPP
Qsoyjoy  fruit()	POTPMPPP
Qspice  measure	PPMPUOOP
Qspicy  fish()	PPLPTPPP
Qspilt  aunit	VPPPPLMP
Qspinach  sauce()	PSQPKPPP
Qspritzer  alcohol(-	POTPMPPP
Qsquash  detail	UPNPNPPP
Qstale  bread()	PPMPTPPP
Qstall  #04	UPPPPPLP
Qstirfry  vegetable()	PMHPZPPP
Qstole  #02	KPPPPUPP
Qstole  #03	LPPPPTPP
Qstrawberry  detail	VPNPMPPP
Qstrawberry  fruit()	PNJPXPPP
Qstrawberry  sugar()	OONPUPPP
Qstrawberry  sweet()	ONMPUPPP
Qstrip comma detail	PPKPUPPP
Qstuffing comma detail	OPKPVPPP
Qsub  measure	PPOPMOUP
Qsubstitute comma detail	PPLPTPPP
Qsubway  measure	PPPPUOLP
Qsuch  a	WPPPPIPP
Qsuey comma unknown1	LPPPTPPP
Qsugar  spice()	POMPTPPP
Qsugarfree with sugar()	PUKPOPPP
Qsundae with sweet(-	PKUPPPPP
Qsunny  measure	MPPPTPPP
Qsuper  grain()	UPPPNNOO
Qsurf and unknown2	MPPPTPPP
Qsushi  dish(-	ONNPVPPP
Qsushi comma chatter	KPPPUPPP
Qsweet  cheese()	PPNPSPPP
Qsweet  detail	LTPPPPPP
Qsweet  food2	OOMPVPPP
Qsweet  vegetable()	PPLPTPPP
Qsweet  yogurt()	PKPPUPPP
Qsweet and detail	NOKPXPPP
Qsweet and spice()	PPMPSPPP
Qsweetened with detail	ONNPUPPP
Qsweetened with sugar()	PNNPTPPP
Qsyrup  detail	TLPPPPPP
Qt  #02	PPPPULOP
Qtable  #03	UPPPPLOP
Qtaco  food2	NPMPUPPP
Qtaco  unknown1	MPPPSPPP
Qtaco comma meat()	POIPXPPP
Qtahini comma chatter	KPQPTPPP
Qtake  #03	OPPPUPLP
Qtaro  sweet()	PPKPUPPP
Qtea  #02	QPPPSQKP
Qtea  #04	MPUPOPOP
Qtea  detail	ONVOMPPP
Qtea  food3	VOSPIPPP
Qtea  measure	QPOPNNUP
Qtea  milk()	PTOPMPPP
Qtea  sauce(-	PMVPMPPP
Qtea  sweet(-	POVPKPPP
Qtea  unknown3	WNMPOPPP
Qtea with fruit()	OIXPPPPP
Qtea with milk()	NWLPOPPP
Qtea with sugar()	OOUPLPPP
Qtelur  #w0	PPPPUNMP
Qtelur  food3	ONMPVPPP
Qthat  #w1	UPPPPNMP
Qthin  detail	OPKPVPPP
Qthose  #w2	UPPPPNMP
Qtikka  bread()	PLPPTPPP
Qtinda  dish(-	PTOPMPPP
Qto  fruit()	ULNPPPPP
Qto  measure	WPPPOOLP
Qto  meat()	TOMPPPPP
Qtoast  cafe(-	PUPPKPPP
Qtoast  detail	OVNPNPPP
Qtoast  measure	SPPPMSOP
Qtoast  unknown3	VMPPMPPP
Qtoast and food2	SQPPLPPP
Qtoast with detail	PTMPPPPP
Qtoast with fruit()	PTMPPPPP
Qtoasted  detail	OPMPTPPP
Qtoasted with fat()	OXKPOPPP
Qtofu  chatter	NPPPSPPP
Qtofu  dish-)	PVPPJPPP
Qtofu  unknown3	SOKPSPPP
Qtofu comma vegetable()	PLQPSPPP
Qtofu with vegetable(-	PMUPOPPP
Qtokyo  soup(-	PMNPVPPP
Qtomato  sauce(-	PLMPVPPP
Qtomato  soup()	PNMPUPPP
Qtomato and egg()	PLPPTPPP
Qtomato comma #unit	PPPPPPUK
Qtoo  detail	TPMPOPPP
Qtook  #w1	KPPPPPUP
Qtortilla  #exact	PPPPPVKP
Qtsukemen  measure	OPOPMPUP
Qtuna  dish-)	POKPWPPP
Qtuna  fish()	PPTPMPPP
Qudon  measure	TPPPQPKP
Qufit  #exact	OPPPUPMP
Quh  a	JPPPPWPP
Qultra  detail	PPLPUPPP
Qum  a	MPPPPSPP
Qumaibo  soup(-	PMUPNPPP
Qunder  sauce(-	PMTPPPPP
Qunder  sweet()	KOWPOPPP
Qunsweetened  chatter	RPSPJPPP
Qup  chatter	UPPPKPPP
Qupma with vegetable()	PMSPPPPP
Quttapam  dish()	PSOPMPPP
Qvada  #02	NPPPPMUP
Qvegetable  egg()	PNPPRPPP
Qvegetable  grain()	PIOPWPPP
Qvegetable  unknown3	VOPPLPPP
Qvegetable colon vegetable()	PPLPUPPP
Qvegetable comma sauce()	OMOPUPPP
Qvegetable comma sauce(-	PNPPSPPP
Qvegetarian with sauce(-	PNMPUPPP
Qvermicelli  grain()	PPKPUPPP
Qvide  meat()	PPLPTPPP
Qwaffle  nut(-	PWNPLPPP
Qwalker  snack--	PPXPHPPP
Qwarm  bread()	NVNPOPPP
Qwas  #02	KPPPPSSP
Qwas  aunit	WOPPPLNP
Qwas  meat()	LSQPPPPP
Qwas  soup()	KUPPPPPP
Qwas  vegetable()	RJTPPPPP
Qwasabi  vegetable()	PIPPWPPP
Qwater  food2	OPKPWPPP
Qwater  measure	RPSPRPIP
Qwater  snack()	PLPPTPPP
Qwater  sweet()	PVOPJPPP
Qwater  unknown3	OMOPVPPP
Qweighed  detail	IPXPPPPP
Qwell  #w0	MPPPPPTO
Qwendy  measure	OPPPTONP
Qwent  fruit()	TLPPPPPP
Qwere  sweet()	JVPPPPPP
Qwheat  #02	PPPPPKUP
Qwheat with chatter	LPUPOPPP
Qwhole  dish()	RKTPPPPP
Qwhopper  food3	NOOPTPPP
Qwine  sauce()	POLPUPPP
Qwingstop  #03	NPPPNOUP
Qwithout  bread()	OPMTPPPP
Qwithout  chatter	NOOUOPPP
Qwithout  detail	MPOUOPPP
Qwithout  food2	JPOWPPPP
Qwithout  sweet()	MPOTPPPP
Qwithout  vegetable()	OOMUPPPP
Qwonton with soup()	MNVPOPPP
Qwrap  food2	UPPPKPPP
Qwrap  fruit()	PUMPOPPP
Qwrap  unknown3	VNMPOPPP
Qyakult  #05	LOPPXPNP
Qyogurt  #02	PPPPPUKP
Qyogurt  cereal()	PTQPLPPP
Qyogurt  fruit()	PPTPLPPP
Qyogurt  sweet(-	PVOPKPPP
Qyogurt and food2	TPPPLPPP
Qytf  dish-)	PPUPKPPP
Qzi comma dish(-	PMSPOPPP
Qzosui with egg()	PLUPPPPP
Q\u4e4c\u9f99\u5976\u8336  #w2	PPTPONPP
Q\u53c9\u70e7\u996d  #w0	PPUPPLOP
Q\u5510\u626c\u3052\u5b9a\u98df  #w0	OPUPPMPP
Q\u6392\u9aa8\u4fbf\u5f53  grain()	PKVPOPPP
Q\u841d\u535c\u7cd5\u52a0\u86cb  measure	PPPPPVKP
Q\u8981  grain()	NMPUPPPP
Q\u9178\u5976\u7897  yogurt(-	POUPLPPP
Q\u91cc  grain()	UOMOPPPP
Q\u98df\u5497  measure	KPPPPUPP
Q\u9ec4\u7116\u9e21\u7c73\u996d  grain()	PNUPNPPP
R#01  chatter  #03	JSPPSPPP
R#01  chatter  food()	TLPPPPPP
R#01  detail ^ ^	PPVOKPPP
R#01  food() ^ ^	RNSPNPPP
R#01  food() and #02	PLTPPPPP
R#01  food() comma #exact	TPMPOPPP
R#01  food() comma food()	N\\HPOPPP
R#01  food2  chatter	LTPPPPPP
R#01  food2  food(-	WKOPPPPP
R#01  food3  chatter	MUOPPPPP
R#01  food3  food(-	VKOPPPPP
R#01  unknown3  #exact	WIPPPPPP
R#02  #02 ^ ^	TPPPPPLP
R#02  #w2  food()	PMPPPTPP
R#02  chatter  chatter	E[PPPPPP
R#02  chatter  food()	UKOPQPPP
R#02  detail()  food()	NTNPPPPP
R#02  food()  #02	OLUPPPPP
R#02  food()  energy	KXNPPPPP
R#02  food()  food()	SPMPPPPP
R#02  food()  food(-	TOMPPPPP
R#02  food()  measure	NSNPQPPP
R#02  food() and aunit	PJVPPPPP
R#02  food() comma #unit	PUKPPPPP
R#02  food() with food()	PGYPPPPP
R#02  food2  chatter	LTPPPPPP
R#02  food2  unknown3	SMPPPPPP
R#02  food3  food(-	RJSPQPPP
R#02  unknown2  food()	JVPPPPPP
R#02  unknown2 ^ ^	VNNPOPPP
R#02  unknown3  chatter	IWPPPPPP
R#02  unknown3  food(-	WIPPPPPP
R#02  unknown3 ^ ^	OQMPUPOP
R#02 with food() and food()	PJVPPPPP
R#02 with food(-  food-)	PSMPPPPP
R#03  food()  chatter	LTPPPPPP
R#04  chatter  chatter	LPSPQPPP
R#04  food() ^ ^	VKOPQPPP
R#05  unknown3  #05	MUPPOPPP
R#exact  #02  #w2	MOPPPUPP
R#exact  chatter  chatter	JRUPPPPP
R#exact  chatter  food(-	TLPPPPPP
R#exact  chatter ^ ^	VNOPNPPP
R#exact  detail  #exact	UNMPPPPP
R#exact  detail  detail(-	QRNPPPPP
R#exact  detail  food()	NSQPPOPP
R#exact  detail  food2	JWQPOPPP
R#exact  detail  food3	LTPPPPPP
R#exact  detail ^ ^	NKWQOPPP
R#exact  food()  #exact	PNSPOPPP
R#exact  food()  food(-	VMMPPPPP
R#exact  food()  unknown2	WIPPPPPP
R#exact  food() ^ ^	SMSPOPPP
R#exact  food() comma #01	PTMPPPPP
R#exact  food() comma detail	PTLPPPPP
R#exact  food() comma detail(-	PWIPPPPP
R#exact  food() comma food()	P[GPOPPP
R#exact  food() comma food(-	PVJPPPPP
R#exact  food() stop #exact	PTMPPPPP
R#exact  food(-  chatter--	PKUPPPPP
R#exact  food(-  food-)	PSSONOOO
R#exact  food(-  food--	PVLPOPPP
R#exact  food1  detail	JTRPPPPP
R#exact  food1  food()	JYNPPPPP
R#exact  food2  chatter	KQVPOPPP
R#exact  food2  detail	VJPPPPPP
R#exact  food2  food2	MVNPPPPP
R#exact  food2 ^ ^	WIQPOPPP
R#exact  measure  chatter	OJPPPWPP
R#exact  measure()  detail	PMPPPUPP
R#exact  measure(-  food-)	OVMPOOPP
R#exact  unknown3  #exact	LVQPPPPP
R#exact  unknown3  food()	TJRPPPPP
R#exact comma detail  food()	OVLPPPPP
R#exact comma food()  #exact	OLWPPPPP
R#exact comma food() ^ ^	PUKPPPPP
R#exact comma unknown3  #exact	NTOPPPPP
R#exact with chatter ^ ^	KPUPPPPP
R#unit  #exact  detail(-	PPPPPKUP
R#unit  #exact  food()	OPPPPVKP
R#unit  chatter  detail	LVOPPPPP
R#unit  chatter  food(-	UKPPPPPP
R#unit  chatter() ^ ^	NPTPOPOP
R#unit  chatter(-  food-)	TKRPPPPP
R#unit  detail  detail	KQXPMPPP
R#unit  food()  #unit	NWNPNPPP
R#unit  food()  chatter	OQPPPPPP
R#unit  food()  food2	PTLPPPPP
R#unit  food() ^ ^	NTRONPOP
R#unit  food() and a	PD\\PPPPP
R#unit  food() and food()	PUKPPPPP
R#unit  food() comma #exact	PULPOPPP
R#unit  food() with food()	PKUPPPPP
R#unit  food(-  food-)	ORSONPOP
R#unit  food2  chatter	KSRPPPPP
R#unit  food2  food()	RLTPPPPP
R#unit  food2  unknown2	TLPPPPPP
R#unit  food2 ^ ^	OSOPOPPP
R#unit  measure  food()	PVPPPMNP
R#unit  unknown2  food()	MUOPPPPP
R#unit  unknown3  #unit	LVOPPPPP
R#unit  unknown3  food()	KUPQOPPP
R#unit  unknown3  food(-	WJOPPPPP
R#w0  food()  #w0	JQUPPPPP
R#w0  food()  food(-	TLNPRPPP
R#w0  food()  unknown2	LUOPPPPP
R#w0  food() with #unit	PMSPPPPP
R#w1  detail  detail(-	LUPPPPPP
R#w1  detail  food(-	WJPPPPPP
R#w1  food(-  food-)	NQTPMPPP
R#w1  food2  measure	MTPPPPPP
R#w1  unknown3  food()	VKOPPPPP
R#w1 with food(-  food-)	PNSPPPPP
R#w2  detail  food()	RQNPPPPP
R#w2  detail  food(-	WIPPPPPP
R#w2  detail()  chatter	LTPPPPPP
R#w2  detail()  detail(-	SNPPPPPP
R#w2  detail()  food()	TLPPPPPP
R#w2  food()  chatter	MTOPPPPP
R#w2  food()  unknown2	ULPPPPPP
R#w2  food(-  food-)	NURPLPPP
R#w2  food2  food()	VIOPQPPP
R#w2  unknown3  food()	LRNPTPPP
R#w2size  #w1 ^ ^	JPPPPPVP
R#x2  food()  food()	OLUPPPPP
R#x2 with detail(-  food-)	PSNPPPPP
R^  #0.02  food()	MIPPPZPP
R^  #0/00  chatter	SRPPPKPP
R^  #01  food()	MNPPPUPP
R^  #01  food(-	MNPPPUPP
R^  #01  food3	VPPPPJPP
R^  #01 comma #02	LOPPPVOP
R^  #01 stop food()	XOPPPIPP
R^  #01 stop food(-	UOPPPLPP
R^  #02  chatter	SPPPPNPP
R^  #02  detail	KOPPPVPP
R^  #02  food()	LMPPPXPP
R^  #02  food(-	LRPPPTOP
R^  #02  food1	SOPPPNPP
R^  #02  food2	KVPPPOPP
R^  #02  seller	KNPPPWPP
R^  #02  unknown1	XPPPPIPP
R^  #03  chatter	WNPPPKPP
R^  #03  detail	KOPPPVPP
R^  #03  detail(-	LOPPPVPP
R^  #03  food()	GPPPPZPP
R^  #03  food(-	JQPPPVPP
R^  #03  seller	KOPPPVPP
R^  #04  food()	GPPPPZPP
R^  #04  food(-	IPPPPXPP
R^  #04  food1	UNPPPNPP
R^  #04  food2	IRPPPUPP
R^  #04  unknown3	WMPPPMPP
R^  #05  chatter	KQPPPRPS
R^  #05  unknown1	UMPPPOPP
R^  #exact  chatter	UPPPPKPP
R^  #exact  detail(-	NPPPPSPP
R^  #exact  food()	NOPPPTOP
R^  #exact  food2	HPPPPXPP
R^  #exact  measure	UPPPPLPP
R^  #exact comma #exact	JOPPPXOP
R^  #unit  food(-	PTPPPMPP
R^  #unit  seller	MMPPPVPP
R^  #w0  food()	IQPPPXPO
R^  #w0  seller	MNPPPUPP
R^  #w0  unknown1	WOPPPJPP
R^  #w0  unknown3	MMPPPVPP
R^  #w1  chatter	SPPPPMPP
R^  #w1  food()	JNPPPXPP
R^  #w2  detail(-	PNPPPSPP
R^  #w2  energy	MNPPPMPY
R^  #w2  unknown2	PUPPPLPP
R^  #w2  unknown3	PUPPPKPP
R^  #w3  #w4	SOPPPMPP
R^  #w4  food()	LPPPPUPP
R^  a  chatter	VPPPPJPP
R^  a  detail(-	JPPPPWPP
R^  a  food()	@PPPP\`PP
R^  a  food(-	IOPPPXPP
R^  a  unknown2	UPPPPKPP
R^  asize  chatter	VPPPPJPP
R^  chatter  #03	VJPPPPPP
R^  chatter  #04	IWPPPPPP
R^  chatter  #exact	TLPPPPPP
R^  chatter  chatter	VMPPOOPP
R^  chatter  detail	KUPPPPPP
R^  chatter  detail(-	KVPPPPPP
R^  chatter  energy	SMPPPPPP
R^  chatter  food()	ORPPPOPP
R^  chatter  food(-	KVPPPPPP
R^  chatter  food3	IWPPPPPP
R^  chatter  measure	IWPPPPPP
R^  chatter  milk(-	NRPPPPPP
R^  chatter  unknown2	VKPPPOPP
R^  chatter colon food()	WIPPPPPP
R^  chatter with food()	UKPPPPPP
R^  chatter()  chatter	WIPPPPPP
R^  chatter()  food()	KXPPPNPP
R^  chatter()  food(-	G\\PPPNPP
R^  chatter(-  food--	KVPPPOPP
R^  detail  #04	WIPPPPPP
R^  detail  #exact	WIPPPPPP
R^  detail  a	UKPPPPPP
R^  detail  aunit	WIPPPPPP
R^  detail  chatter	YGPPPPPP
R^  detail  detail	JWPPPPPP
R^  detail  detail(-	JWOPPPPP
R^  detail  energy	TLPPPPPP
R^  detail  food()	I[OPOOPP
R^  detail  food(-	G]OPOOPP
R^  detail  food1	MTPPPPPP
R^  detail  food3	KWOPPPPP
R^  detail  unknown1	[EPPPPPP
R^  detail  unknown2	ZFPPPPPP
R^  detail  unknown3	SMPPPPPP
R^  detail()  chatter	TLPPPPPP
R^  energy  chatter	PNPPPHOZ
R^  energy  detail(-	OOPPPVOL
R^  energy  food()	MOPPPZPK
R^  figure  food()	VKPPPPPP
R^  figure  food2	IWPPPPPP
R^  figure  unknown1	TLPPPPPP
R^  food()  #01	JWPPPPPP
R^  food()  #02	JVPPPPPP
R^  food()  #03	KUPPPPPP
R^  food()  #exact	C_OPPPPP
R^  food()  #unit	C^PPPPPP
R^  food()  #x2	JVPPPPPP
R^  food()  chatter	[EPPPPPP
R^  food()  energy	UKPPPPPP
R^  food()  food()	G\\OPOOPP
R^  food()  food(-	GYOPPPPP
R^  food()  food1	]CPPPPPP
R^  food()  food2	TLPPPPPP
R^  food()  measure()	JVPPPPPP
R^  food()  unknown1	]CPPPPPP
R^  food()  unknown2	c=PPPPPP
R^  food()  unknown3	TLPPPPPP
R^  food() and #02	LTPPPPPP
R^  food() and chatter	SMPPPPPP
R^  food() and food()	JWOPPPPP
R^  food() and food(-	KVOPPPPP
R^  food() and measure	WIPPPPPP
R^  food() and unknown2	UKPPPPPP
R^  food() colon #02	UKPPPPPP
R^  food() colon #exact	LTPPPPPP
R^  food() colon chatter	XHPPPPPP
R^  food() colon food()	IXPPPPPP
R^  food() colon food(-	UKPPPPPP
R^  food() comma #exact	MTPPPPPP
R^  food() comma chatter	KUPPPPPP
R^  food() comma detail(-	KVPPPPPP
R^  food() comma food()	D]OPPPPP
R^  food() comma food(-	JVPPPPPP
R^  food() line food()	JWPPPPPP
R^  food() stop a	IWPPPPPP
R^  food() stop chatter	IXPPPPPP
R^  food() stop food()	IWPPPPPP
R^  food() with #02	KVPPPPPP
R^  food() with #exact	HXPPPPPP
R^  food() with #unit	GYPPPPPP
R^  food() with a	MSPPPPPP
R^  food() with aunit	KUPPPPPP
R^  food() with chatter	UKPPPPPP
R^  food() with food()	GZPPPPPP
R^  food() with food(-	JWPPPPPP
R^  food() with unknown2	UKPPPPPP
R^  food(-  food-)	RTNOONOO
R^  food(- with food-)	OLUPPPPP
R^  food1  chatter	ZHPPPOPP
R^  food1  detail	KVPPPPPP
R^  food1  food()	MUPPPOPP
R^  food1  food(-	IWPPPPPP
R^  food1  food1	SMPPPPPP
R^  food1  unknown3	KVPPPPPP
R^  food2  #02	UKPPPPPP
R^  food2  chatter	\`BPPOOPP
R^  food2  detail(-	KUPPPPPP
R^  food2  food()	H[OPOOPP
R^  food2  food(-	KVPPPPPP
R^  food2  food1	MSPPPPPP
R^  food2  food3	IWPPPPPP
R^  food2  unknown1	WIPPPPPP
R^  food2  unknown2	XIPPPPPP
R^  food2  unknown3	XIPPPPPP
R^  food2 and unknown3	UKPPPPPP
R^  food2 comma detail	KVPPPPPP
R^  food2 with chatter	VJPPPPPP
R^  food3  #02	JWPPPPPP
R^  food3  #04	UKPPPPPP
R^  food3  #unit	LTPPPPPP
R^  food3  chatter	WJPPPOPP
R^  food3  chatter(-	LTPPPPPP
R^  food3  detail	JVPPPPPP
R^  food3  detail(-	JWPPPOPP
R^  food3  energy	UKPPPPPP
R^  food3  food(-	GZPPPPPP
R^  food3 stop food()	TLPPPPPP
R^  measure  #03	MVPPPLPP
R^  measure  #exact	JOPPPVPP
R^  measure  chatter	WQPPPHPP
R^  measure  chatter(-	LNPPPWPP
R^  measure  figure	TOPPPMPP
R^  measure  food1	QVPPPIPP
R^  measure  measure	JNPPPZPP
R^  measure  measure()	JOPPPYOP
R^  measure  milk()	OLPPPVPP
R^  measure  seller	JMPPPZPP
R^  measure  seller(-	MLPPPXPP
R^  measure  unknown3	SRPPPKPP
R^  measure()  food3	OMPPPTPP
R^  measure()  unknown3	PUPPPKPP
R^  seller  #02	TLPPPPPP
R^  seller  #03	UKPPPPPP
R^  seller  #unit	TLPPPPPP
R^  seller  chatter	TMPPPPPP
R^  seller  detail	NRPPPPPP
R^  seller  detail(-	IWPPPPPP
R^  seller  food()	E]PPPOPP
R^  seller  food(-	F]PPOOPP
R^  seller  food3	KUPPPPPP
R^  seller  measure	UKPPPPPP
R^  seller  unknown1	LTPPPPPP
R^  seller  unknown3	JVPPPPPP
R^  seller(-  detail--	VKPPPPPP
R^  seller(-  food--	NUPPPNPP
R^  unknown1  chatter	VKPPPOPP
R^  unknown1  food2	IWPPPPPP
R^  unknown2  chatter	YIPPPOPP
R^  unknown2  detail(-	KUPPPPPP
R^  unknown2  food2	JVPPPPPP
R^  unknown2 and unknown2	LTPPPPPP
R^  unknown3  #01	UKPPPPPP
R^  unknown3  #02	XIPPPPPP
R^  unknown3  #04	UKPPPPPP
R^  unknown3  #05	YGPPPPPP
R^  unknown3  #exact	IXPPPPPP
R^  unknown3  #w0	JWPPPPPP
R^  unknown3  chatter	XJPPPOPP
R^  unknown3  detail	IWPPPPPP
R^  unknown3  energy	YGPPPPPP
R^  unknown3  figure	UKPPPPPP
R^  unknown3  food()	IXPPPOPP
R^  unknown3  food(-	E\\PPPOPP
R^  unknown3  food3	FZPPPPPP
R^  unknown3  unknown1	XHPPPPPP
R^  unknown3  unknown3	UKPPPPPP
R^  unknown3 and food()	VJPPPPPP
R^  unknown3 and food3	UKPPPPPP
R^  unknown3 comma detail(-	KVPPPPPP
R^  unknown3 comma food()	IXPPPPPP
R^  unknown3 comma food(-	JWPPPOPP
R^  unknown3 line food(-	KVPPPPPP
R^  unknown3 stop food(-	LTPPPPPP
R^ stop a  food(-	MPPPPSPP
Ra  chatter  #03	IWPPPPPP
Ra  chatter  food()	ULPPPPPP
Ra  chatter  food(-	XIPPPPPP
Ra  chatter  food1	LTPPPPPP
Ra  chatter  measure	[EPPPPPP
Ra  chatter  measure()	ULPPPPPP
Ra  detail  detail	MVOPOPPP
Ra  detail  food()	JQWPOPPP
Ra  detail  food(-	MOUPPPPP
Ra  detail  measure	ULOPPPPP
Ra  detail ^ ^	VPKPPPPP
Ra  detail(-  food-)	QOSOOPOP
Ra  food()  food()	TLOPQPPP
Ra  food()  food(-	VJPPPPPP
Ra  food()  food1	LPUPPPPP
Ra  food()  measure()	XHOPPPPP
Ra  food() ^ ^	PPTOOPOP
Ra  food() and a	RRLPPPPP
Ra  food() comma unknown1	TMPPPPPP
Ra  food() with chatter	RNSOOPPP
Ra  food() with detail(-	RSKPPPPP
Ra  food() with food()	JWPPOPPP
Ra  food2  chatter	LWNPPPPP
Ra  food2  food(-	VJPPPPPP
Ra  food3  chatter	KRRPRPPP
Ra  food3 ^ ^	MWMPOPPP
Ra  unknown2 ^ ^	JWNPRPPP
Ra  unknown3  chatter	MSPPPPPP
Ra  unknown3  food()	\\DPPPPPP
Ra  unknown3  food(-	SNPPPPPP
Ra  unknown3  food2	KUPPPPPP
Ra  unknown3  measure	JVPPPPPP
Ra  unknown3 ^ ^	H[NPOPPP
Rasize  food() ^ ^	OQTONPPP
Rasize  food(-  food-)	LWMPPPPP
Raunit  #w2  food()	PUPPPKPP
Raunit  chatter  detail	UNOPOPPP
Raunit  detail  detail(-	UNOPOPPP
Raunit  detail  food()	LVOPOPPP
Raunit  detail  food(-	SNOPOPPP
Raunit  detail(-  food--	PULPPPPP
Raunit  food()  chatter	I[NPPPPP
Raunit  food()  food()	VNMPPPPP
Raunit  food()  food(-	VLNPPPPP
Raunit  food()  unknown2	UJQPPPPP
Raunit  food() ^ ^	POUONPOP
Raunit  food() and a	PSMPPPPP
Raunit  food() and detail	PRNPPPPP
Raunit  food(-  food--	PSMPPPPP
Raunit  food1  food2	TLPPPPPP
Raunit  food2  food(-	WJOPPPPP
Raunit  food2 ^ ^	PULPOPPP
Raunit  food3  food()	WIPPPPPP
Raunit  food3  food3	KUPPPPPP
Raunit  food3 ^ ^	NVMPPPPP
Raunit  unknown2  food(-	VLPPOPPP
Raunit  unknown3  food()	UKPPPPPP
Raunit  unknown3 ^ ^	KXNPPPPP
Raunit with food() and food()	PIWPPPPP
Rchatter  #01  chatter	VPPPPKPP
Rchatter  #01  food(-	KPPPPVPP
Rchatter  #02  detail	NPPPPSOP
Rchatter  #02  food()	NPPPPRPP
Rchatter  #02  unknown3	UPPPPMOP
Rchatter  #03 ^ ^	KPPPROSQ
Rchatter  #exact  detail(-	OPPPPUMP
Rchatter  #exact  food(-	MPPPPXLP
Rchatter  #exact  food3	OPPPPVKP
Rchatter  #exact  measure	IPPPPWPP
Rchatter  #unit  food()	RNPPPVKP
Rchatter  #w0 ^ ^	LOOPPONY
Rchatter  #w0 with food()	NPPPPNVO
Rchatter  #w1  chatter	WPPPPKOP
Rchatter  #w1  food()	JPPPPXNP
Rchatter  #w1 with food()	NPPPPPRP
Rchatter  #w2  chatter	UOPPPMPP
Rchatter  #w2  detail	KOPPPTSP
Rchatter  #w2  food()	QNPPPTOP
Rchatter  #w2 comma unknown1	TPPPPOMP
Rchatter  #w3  unknown3	MPPPPPTP
Rchatter  a  detail(-	LPPPPUPP
Rchatter  a  food1	TPPPPJRP
Rchatter  a  unknown1	UPPPPLPP
Rchatter  a  unknown3	SPPPPNPP
Rchatter  aunit ^ ^	KPPPPNSU
Rchatter  chatter  chatter	QOOPRPPP
Rchatter  chatter  food()	JQRPUPPP
Rchatter  chatter  seller	UPPPKPPP
Rchatter  chatter  unknown1	KPPPVPPP
Rchatter  chatter ^ ^	TOPPOPOP
Rchatter  detail  chatter	TMQOOPPP
Rchatter  detail  detail(-	RNOPRPPP
Rchatter  detail  food()	HSWOPPPP
Rchatter  detail ^ ^	UOIOVPOP
Rchatter  detail with food()	LPOPUPPP
Rchatter  detail()  food()	LOVPPPPP
Rchatter  detail(-  food-)	SMQOSOOO
Rchatter  energy  food()	OPPPPUPL
Rchatter  energy stop chatter	TPPPPNRL
Rchatter  figure  chatter	SOPPOOPP
Rchatter  figure  unknown3	NPPPSPPP
Rchatter  food()  #01	MPOPTPPP
Rchatter  food()  #02	KSNPTPPP
Rchatter  food()  #exact	MSMPTPPP
Rchatter  food()  #unit	JTOPSPPP
Rchatter  food()  energy	UKPPPPPP
Rchatter  food()  food()	BTYNUPPP
Rchatter  food()  food(-	KPTORPPP
Rchatter  food()  food2	TKTONPPP
Rchatter  food()  unknown1	XNKOPPPP
Rchatter  food()  unknown2	]HMOPPPP
Rchatter  food()  unknown3	TIRPQPPP
Rchatter  food() ^ ^	TPJSPPOP
Rchatter  food() and detail(-	JURPPPPP
Rchatter  food() and food()	KUROPPPP
Rchatter  food() and food(-	JTROQPPP
Rchatter  food() colon food()	KUPPPPPP
Rchatter  food() comma chatter	UNPOPPPP
Rchatter  food() comma food()	HPWOSPPP
Rchatter  food() stop a	TMPPPPPP
Rchatter  food() stop aunit	VJPPPPPP
Rchatter  food() stop chatter	ULOOPPPP
Rchatter  food() stop detail(-	UKPPPPPP
Rchatter  food() stop food()	VJPPPPPP
Rchatter  food() stop food(-	ULPPPPPP
Rchatter  food() stop unknown1	TLPPPPPP
Rchatter  food() with aunit	KRSPPPPP
Rchatter  food() with chatter	MTOQOPPP
Rchatter  food() with detail(-	IYNOQPPP
Rchatter  food() with food()	F]QONPPP
Rchatter  food() with food(-	MSQPPPPP
Rchatter  food() with unknown1	WIPPPPPP
Rchatter  food() with unknown2	ULPPPPPP
Rchatter  food(-  food-)	SMTOPOOO
Rchatter  food(-  food--	MROPSPPP
Rchatter  food1  food()	KQSPRPPP
Rchatter  food1 ^ ^	WOOPMPOP
Rchatter  food2 ^ ^	TMPQOPOP
Rchatter  food3 ^ ^	XLMOPPOP
Rchatter  food3 and food()	IPWPPPPP
Rchatter  measure  chatter	SOOOQLSP
Rchatter  measure  detail(-	KPPPPVPP
Rchatter  measure  food(-	MOPPQVNP
Rchatter  measure  measure	MOOPVPOO
Rchatter  measure ^ ^	VPPOOPMO
Rchatter  measure()  food()	NPPPNVOP
Rchatter  measure()  unknown1	UOPPPLPP
Rchatter  seller ^ ^	TOOPOPOP
Rchatter  unknown2  food()	IPWPPPPP
Rchatter  unknown3 ^ ^	XMNNQPOO
Rchatter  unknown3 and food()	HPXPPPPP
Rchatter and food()  chatter	IYOPPPPP
Rchatter comma #02  unknown2	UPPPPKPP
Rchatter comma #exact  food()	TPPPPLPP
Rchatter comma #unit ^ ^	OPPPPNTO
Rchatter comma a  food()	JPPPPWPP
Rchatter comma a  food(-	VPPPPJPP
Rchatter comma food()  chatter	VQLOOPOP
Rchatter comma food()  food()	JQUPPPPP
Rchatter comma food()  unknown1	UNNPPPPP
Rchatter comma food()  unknown2	TLOPPPPP
Rchatter comma food() ^ ^	MUNPPPPP
Rchatter stop detail  food()	MSPPPPPP
Rchatter stop detail(-  food-)	OUOPOPPP
Rchatter with a  chatter	LPPPPUPP
Rchatter with a  food()	WPPPPJPP
Rchatter with a  food2	WPPPPJPP
Rchatter with food()  chatter	TQLPPPPP
Rchatter with food()  food1	VPKPPPPP
Rchatter with food()  food2	LMXPPPPP
Rchatter with food() ^ ^	MNSOSPOP
Rchatter with food() and detail	NLWPPPPP
Rchatter with food2  food()	KSRPPPPP
Rchatter with food2 ^ ^	PNTPNPPP
Rchatter()  food(-  food-)	PINSVPPP
Rchatter(-  food-) ^ ^	UNMPPPPP
Rdetail  #05 ^ ^	KOPPPPPV
Rdetail  #exact  detail	NPPPPQRO
Rdetail  #exact  food(-	PPPPPJWP
Rdetail  #w0  food()	MOVPPOOO
Rdetail  a  chatter	KPPPPLZP
Rdetail  a  food()	PPPPPWJP
Rdetail  a  food(-	OPPPPVLP
Rdetail  a ^ ^	NPPPPNUP
Rdetail  a with food()	OOPPPKWP
Rdetail  aunit  chatter	MPPPPOTP
Rdetail  aunit  food()	NPPPPXKP
Rdetail  aunit  food(-	UPPPPMNP
Rdetail  aunit ^ ^	LPPPPPUO
Rdetail  chatter ^ ^	NOQPSPPP
Rdetail  chatter(-  food-)	RMNOTPPP
Rdetail  detail  chatter	QPJSRPPP
Rdetail  detail  detail	LTKPVPPP
Rdetail  detail  food()	IROPWPPP
Rdetail  detail  food(-	PQOORPPP
Rdetail  detail  measure	PPWPKPPP
Rdetail  detail()  food()	KSOPSPPP
Rdetail  detail(-  food-)	ONJO[PPP
Rdetail  detail(-  food--	PLOPVPPP
Rdetail  food()  #01	PLTPPPPP
Rdetail  food()  #exact	OULPPPPP
Rdetail  food()  chatter	UNNPPPPP
Rdetail  food()  food()	MRJPXPPP
Rdetail  food()  food(-	OLKPYPPP
Rdetail  food()  food2	OMPPUPPP
Rdetail  food() ^ ^	NTKMWPOP
Rdetail  food() and a	OTLORPPP
Rdetail  food() and food()	LQIPZPPP
Rdetail  food() and food(-	PPJPVPPP
Rdetail  food() comma food()	NPIPZPPP
Rdetail  food() with food()	JRWONPPP
Rdetail  food(-  food-)	NQHN\\OOO
Rdetail  food2  food()	KSOPTPPP
Rdetail  food2 ^ ^	OTNPPPPP
Rdetail  food3  food()	NMQPUPPP
Rdetail  measure  detail(-	PPPPTOMP
Rdetail  measure  food()	LROPTPOP
Rdetail  measure  measure	PPOPMPVO
Rdetail  unknown2 ^ ^	TPRPJPPP
Rdetail  unknown3  food()	NNRPSPPP
Rdetail  unknown3 ^ ^	KOOPXPPP
Rdetail and detail  chatter	NPMPUPPP
Rdetail colon detail ^ ^	OPMPUPPP
Rdetail colon food(-  food-)	SKKPWPPP
Rdetail comma chatter  detail	JOTPSPPP
Rdetail comma detail  chatter	SPLPRPPP
Rdetail comma detail  food()	SQMPOPPP
Rdetail comma detail with food()	NOLPXPPP
Rdetail comma food()  #exact	PXIPPPPP
Rdetail comma food()  #unit	PUKPPPPP
Rdetail comma food()  chatter	VJPPPPPP
Rdetail comma measure comma #exact	PPNPUONP
Rdetail stop food() ^ ^	PLPPTPPP
Rdetail with detail  food()	MLUPSPPP
Rdetail with detail ^ ^	TNLPRPPP
Rdetail with food()  food()	MOUPOPPP
Rdetail with food() ^ ^	NKTPUPPP
Rdetail with food() and food()	OITPTPPP
Rdetail with food() and food(-	PUKPPPPP
Rdetail with food(-  food-)	PKUPQPPP
Rdetail with food2  food()	LNVPQPPP
Rdetail with unknown3 ^ ^	JPVPPPPP
Rdetail()  detail  food()	KVQPNPPP
Rdetail()  detail(-  food-)	POLPUPPP
Rdetail()  food()  chatter	MSPPQPPP
Rdetail()  food()  food()	NSMPSPPP
Rdetail()  food() ^ ^	OQMPTPPP
Rdetail()  food3  food()	POMPUPPP
Rdetail()  measure  food()	POPPNUPP
Rdetail() and food() ^ ^	PNMPUPPP
Rdetail() stop food(-  food-)	PLPPTPPP
Rdetail() stop unknown1  food()	MPPPTPPP
Rdetail() with detail(-  food-)	PMNPTPPP
Rdetail(-  detail--  food-)	OOMOXOOO
Rdetail(-  food-)  #exact	PWPPJPPP
Rdetail(-  food-)  food()	NQMPUPPP
Rdetail(-  food-) ^ ^	IUMOWOOO
Rdetail(-  food--  food-)	PNLOYOOO
Renergy  aunit ^ ^	TPPPPPLP
Renergy  food() ^ ^	NTOPOPPP
Rfigure  figure  unknown1	JVPPPPPP
Rfigure  measure ^ ^	IPVPOPRP
Rfood()  #0/00  food()	PPPPNVMP
Rfood()  #01  food()	OPPPNTOP
Rfood()  #01 ^ ^	MPPPNMYP
Rfood()  #02  chatter	UPPPNMPP
Rfood()  #02  chatter(-	PPPPSRLP
Rfood()  #02  detail	PPPPVMMP
Rfood()  #02  detail(-	NPPPPWLP
Rfood()  #02  figure	MPPPOOUP
Rfood()  #02  food()	NPPPNVOP
Rfood()  #02  food3	OPPPOMTP
Rfood()  #02  unknown2	NPPPONUP
Rfood()  #02  unknown3	VPPPOPKP
Rfood()  #02 ^ ^	KPPPNOVR
Rfood()  #03 ^ ^	PPPPNPSP
Rfood()  #04  chatter	LPPPNPVP
Rfood()  #05  food()	LPPPKPZP
Rfood()  #05 ^ ^	PNOPMPVP
Rfood()  #exact  chatter	SPPPOOJT
Rfood()  #exact  detail	RPPPRMMR
Rfood()  #exact  unknown1	SPPPPOKR
Rfood()  #exact comma food()	PPPPPNUN
Rfood()  #unit  food(-	PPPPPULP
Rfood()  #unit  food2	PPPPPTLP
Rfood()  #unit comma food()	PPPPPNSP
Rfood()  #w0  food3	OPPPTMPP
Rfood()  #w2  chatter	NOPPOPTP
Rfood()  a  food()	SPPPJTPP
Rfood()  a  unknown2	TPPPLOPP
Rfood()  aunit  food()	OPPPOVMP
Rfood()  chatter  #02	TPPPLPPP
Rfood()  chatter  chatter	VNQPMPPP
Rfood()  chatter  food2	RPSPLPPP
Rfood()  chatter  food3	SONPPPPP
Rfood()  chatter  measure	TPPPLPPP
Rfood()  chatter  unknown1	XPOPJPPP
Rfood()  chatter  unknown2	QPVPJPPP
Rfood()  chatter  unknown3	YPMPKPPP
Rfood()  chatter comma food()	PPOPQPPP
Rfood()  chatter with detail(-	UPPPLPPP
Rfood()  chatter with food()	XONOMPPP
Rfood()  chatter(-  food-)	QOQOQPOP
Rfood()  detail  #exact	MMYPMPPP
Rfood()  detail  chatter	\\NLOLPPP
Rfood()  detail  detail(-	NONPUPPP
Rfood()  detail  figure	VPKPOPPP
Rfood()  detail  food()	IYQOPPPP
Rfood()  detail  food(-	LONPXPPP
Rfood()  detail  unknown1	SPNPOPPP
Rfood()  detail  unknown3	TPSPIPPP
Rfood()  detail ^ ^	ONVRLPOP
Rfood()  detail and food()	NPMPUPPP
Rfood()  detail with aunit	PPTPLPPP
Rfood()  detail with chatter	TPNPNPPP
Rfood()  detail with detail	VPLPNPPP
Rfood()  detail with detail(-	XOLPLPPP
Rfood()  detail with food()	\`NFONPPP
Rfood()  detail with food(-	WONPMPPP
Rfood()  detail with food2	VNMPOPPP
Rfood()  detail with food3	LPSSOPPP
Rfood()  detail with unknown3	VPKPOPPP
Rfood()  detail()  food()	OSQPMPPP
Rfood()  detail(-  food-)	OUTOJOOO
Rfood()  figure  chatter	UNPPNPPP
Rfood()  food()  #unit	N\\KPKPPP
Rfood()  food()  #w1	TOKPSPPP
Rfood()  food()  chatter	NKQOWPOP
Rfood()  food()  chatter(-	OVMPOPPP
Rfood()  food()  detail	PKUPQPPP
Rfood()  food()  detail(-	PUPPLPPP
Rfood()  food()  food()	NTVOJPPP
Rfood()  food()  food(-	OVOPMPPP
Rfood()  food()  food2	QPUPJPPP
Rfood()  food()  unknown1	TKRROPPP
Rfood()  food()  unknown3	TQSPGPPP
Rfood()  food() ^ ^	NXSOJPOP
Rfood()  food() and #unit	PLTPPPPP
Rfood()  food() and aunit	PPKPVPPP
Rfood()  food() and food()	PJZPLPPP
Rfood()  food() colon food()	PJOPWPPP
Rfood()  food() comma #exact	PMOPTPPP
Rfood()  food() comma chatter	PO[PFPPP
Rfood()  food() comma detail	NLQPUPPP
Rfood()  food() comma food()	PMMPVPPP
Rfood()  food() comma food(-	POHPYPPP
Rfood()  food() comma measure	TPRPKPPP
Rfood()  food() line chatter	PUPPLPPP
Rfood()  food() stop #01	PPVPJPPP
Rfood()  food() with #w0	PLOPUPPP
Rfood()  food(-  food-)	OVTOJPOP
Rfood()  food1  #03	UPPPKPPP
Rfood()  food1  chatter	XOQPIPPP
Rfood()  food1  food()	NOVPOPPP
Rfood()  food1 with food()	VPOPLPPP
Rfood()  food2  detail	TSOPKPPP
Rfood()  food2  food()	LRZPJPPP
Rfood()  food2  food(-	NURPLPPP
Rfood()  food2  unknown2	LPPPTPPP
Rfood()  food2  unknown3	WPMPMPPP
Rfood()  food2 ^ ^	NOMOYPOP
Rfood()  food2 and food2	PPMPSPPP
Rfood()  food2 with food()	YNOPJPPP
Rfood()  food3  #unit	MMMPZPPP
Rfood()  food3  food()	QUQPKPPP
Rfood()  food3  food3	RRSPIPPP
Rfood()  food3  unknown3	NQUPMPPP
Rfood()  food3 comma food()	PPJPVPPP
Rfood()  food3 with food(-	PPUPKPPP
Rfood()  measure  #unit	PPPPPVKP
Rfood()  measure  #w1	YPOPKNPP
Rfood()  measure  chatter	ROPPPOPP
Rfood()  measure  detail	PPOPMRSP
Rfood()  measure  food()	OPTPPSKO
Rfood()  measure  food(-	PPOPRTLP
Rfood()  measure  measure()	PPOPMLSU
Rfood()  measure  unknown3	TSRPOOIP
Rfood()  measure ^ ^	PPOPTPNP
Rfood()  measure line food(-	PPOPMPTP
Rfood()  measure(-  food--	PMOPTPPP
Rfood()  unknown1  #01	KPPPUPPP
Rfood()  unknown1  chatter	XPOPIPPP
Rfood()  unknown1  food()	VORPIPPP
Rfood()  unknown1  food(-	TPPPLPPP
Rfood()  unknown2  chatter	YPOPIPPP
Rfood()  unknown2  unknown2	TPPPLPPP
Rfood()  unknown2 and food()	MPOPTPPP
Rfood()  unknown2 with food()	WONPLPPP
Rfood()  unknown3  #exact	MKOPYPPP
Rfood()  unknown3  chatter	YONOLOPO
Rfood()  unknown3  food()	OUQQKPPP
Rfood()  unknown3  food(-	MTSPNPPP
Rfood()  unknown3  measure	OUQPJPPP
Rfood()  unknown3  measure()	MOOPUPPP
Rfood()  unknown3 with food(-	WNOPMPPP
Rfood()  unknown3 with unknown3	MNPPVPPP
Rfood() and a  food(-	NPPPOSPP
Rfood() and detail  food()	NQTPNPPP
Rfood() and detail  unknown3	NVNPNPPP
Rfood() and detail ^ ^	WPJPPPPP
Rfood() and detail with food()	VPKPOPPP
Rfood() and energy  food()	OPPPNUNP
Rfood() and food()  #exact	PSSPJPPP
Rfood() and food()  chatter	RXQPFOPP
Rfood() and food()  detail(-	PJOPVPPP
Rfood() and food()  energy	PVPPJPPP
Rfood() and food()  food()	OFMP_PPP
Rfood() and food()  food(-	PJPPVPPP
Rfood() and food()  food2	PHQPXPPP
Rfood() and food()  measure	SKOPSPPP
Rfood() and food() ^ ^	PSTRIOOO
Rfood() and food() and food()	PRPPOPPP
Rfood() and food() comma detail	OIOPXPPP
Rfood() and food() stop chatter	PUOPMPPP
Rfood() and food() with food(-	PJRPTPPP
Rfood() and food(-  food-)	PKTPSOOO
Rfood() and food3  food()	PUNPMPPP
Rfood() and food3 ^ ^	QLWPMPOP
Rfood() and unknown3  chatter	WMPPNOPP
Rfood() colon #01  food()	PPPPNUMP
Rfood() colon #02  food()	OPPPPUMP
Rfood() colon #exact  food()	PPPPPVKP
Rfood() colon #unit  food()	PPOPPUNP
Rfood() colon detail  food()	TNQPMPPP
Rfood() colon food() and detail()	PPMPUPPP
Rfood() colon food(-  food-)	PNUPNPPP
Rfood() colon food3  food()	ONTPOPPP
Rfood() colon unknown3 ^ ^	LNWPOPPP
Rfood() comma #exact  chatter	OPPPPKUQ
Rfood() comma #exact  food()	PPPPPWKO
Rfood() comma #exact ^ ^	OPPPOONU
Rfood() comma #unit  food()	POOPOYKO
Rfood() comma #w0  food()	TOQPOQLO
Rfood() comma a  food()	MOPPPUPP
Rfood() comma chatter  chatter	OOUPNPPP
Rfood() comma chatter  detail	KOUPRPPP
Rfood() comma chatter with food()	JPQPUPPP
Rfood() comma detail  chatter	RONPSPPP
Rfood() comma detail  detail	TPLPQPPP
Rfood() comma detail  food()	RRQOLPPP
Rfood() comma detail  food(-	SRMPNPPP
Rfood() comma detail  food1	MPMPVPPP
Rfood() comma detail and detail	NPSPOPPP
Rfood() comma detail colon detail	PPUPKPPP
Rfood() comma detail comma #unit	ONVPNPPP
Rfood() comma detail comma chatter	PPVPLPPP
Rfood() comma detail comma detail	OPZPGPPP
Rfood() comma detail with chatter	OPVPKPPP
Rfood() comma energy  chatter	OPPPOMSS
Rfood() comma energy  food()	OPOPPYKN
Rfood() comma energy ^ ^	PPPPPPTM
Rfood() comma food()  #exact	OaBPNPPP
Rfood() comma food()  #unit	P[IPMPPP
Rfood() comma food()  chatter	UIYPJPPP
Rfood() comma food()  detail	QGWPQPPP
Rfood() comma food()  energy	OWKPPPPP
Rfood() comma food()  food()	OMVPMPPP
Rfood() comma food()  unknown2	VLOPOPPP
Rfood() comma food() ^ ^	ONRPRPPP
Rfood() comma food() and detail	PJPPVPPP
Rfood() comma food() and food()	OLROUOOO
Rfood() comma food() comma chatter	PKWPOPPP
Rfood() comma food() comma detail	PLRPRPPP
Rfood() comma food() comma detail(-	PXMPLPPP
Rfood() comma food() comma food(-	PVMPOPPP
Rfood() comma food() with chatter	RMTPMPPP
Rfood() comma food() with food()	PJRPUPPP
Rfood() comma food() with measure	PXHPPPPP
Rfood() comma food(- and food-)	PMTPOPPP
Rfood() comma food2  #exact	PULPOPPP
Rfood() comma food2  chatter	RNVPKPPP
Rfood() comma food3  food()	WNPPLPPP
Rfood() comma measure  food()	NONOM\\NN
Rfood() comma measure  food(-	OPNPNXPO
Rfood() comma measure  food2	RPQPRNOP
Rfood() comma measure comma detail	NPWPLPPP
Rfood() comma unknown2  detail	JPWPPPPP
Rfood() comma unknown3 ^ ^	MMXPOPPP
Rfood() line #02 stop food()	TPPPPMOP
Rfood() line food() line food()	OMVPOPPP
Rfood() line measure  food()	NOOPOVOP
Rfood() stop #exact comma #02	PPPPPMSP
Rfood() stop #unit line food()	PPPPPLVO
Rfood() stop #w2  chatter	NPPPPNUP
Rfood() stop a  chatter	KPPPPWOP
Rfood() stop a  detail	VPPPPKPP
Rfood() stop food() ^ ^	PTNPNPPP
Rfood() stop food(-  food-)	OWMPNPPP
Rfood() with #02  food()	LPOPPVOP
Rfood() with #unit ^ ^	TPPPPPNO
Rfood() with a  chatter	QPPPTLPP
Rfood() with a  food()	KPPPRTPP
Rfood() with a  food3	NPPPMVPP
Rfood() with aunit  food()	KOPPPWPP
Rfood() with aunit  food(-	JPPPPVPP
Rfood() with chatter ^ ^	UOLPQPPP
Rfood() with detail  food2	KPOPWPPP
Rfood() with detail ^ ^	POUPLPPP
Rfood() with food()  chatter	RVNOMOOO
Rfood() with food()  detail(-	PLOPVPPP
Rfood() with food()  food()	OJWPRPPP
Rfood() with food()  food(-	PNSPOPPP
Rfood() with food()  food1	TLQPOPPP
Rfood() with food()  food2	VLPPNPPP
Rfood() with food()  measure	QWHPPPPP
Rfood() with food()  unknown2	XMLPPPPP
Rfood() with food() ^ ^	NSPPOPPP
Rfood() with food() and a	OSPPNPPP
Rfood() with food() and chatter	SLRPOPPP
Rfood() with food() and chatter(-	PWJPPPPP
Rfood() with food() and detail(-	PSKPRPPP
Rfood() with food() and food()	POUPMPPP
Rfood() with food() and food2	VKOPPPPP
Rfood() with food() and food3	XKNPPPPP
Rfood() with food() and unknown3	UJQPPPPP
Rfood() with food() comma #02	PULPOPPP
Rfood() with food() comma #exact	POLPVPPP
Rfood() with food() comma detail	NKMPYPPP
Rfood() with food() comma food()	OIZPOPPP
Rfood() with food() comma food(-	PNUPNPPP
Rfood() with food() line food(-	PTLPPPPP
Rfood() with food() stop a	OUNPOPPP
Rfood() with food() with food()	OLUPPPPP
Rfood() with food1  food()	MUPPNPPP
Rfood() with food2 with chatter	PPRPNPPP
Rfood() with food3  chatter	WMLPPPPP
Rfood() with food3  food()	NMWPOPPP
Rfood() with food3 and food()	OVLPOPPP
Rfood() with food3 and food(-	OLUPPPPP
Rfood() with measure  food()	KOSPPUOP
Rfood() with measure ^ ^	TPOPOPNP
Rfood() with unknown2  food()	KOXPPPPP
Rfood() with unknown2 ^ ^	UOOPNPPP
Rfood() with unknown3  food()	MPTPOPPP
Rfood() with unknown3 and food()	ONSPPPPP
Rfood(-  detail--  food-)	ONROTOOO
Rfood(-  food-)  #exact	RLOPUPPP
Rfood(-  food-)  chatter	QINOYOOP
Rfood(-  food-)  detail(-	QURPHPPP
Rfood(-  food-)  energy	OOKPVPPP
Rfood(-  food-)  food()	OWRPJPPP
Rfood(-  food-)  unknown1	ONMPVPPP
Rfood(-  food-) comma food()	POMPTPPP
Rfood(-  food-) with food()	SMPPQPPP
Rfood(-  measure--  food-)	OONPUPPP
Rfood(- and food-) and a	PMPPSPPP
Rfood(- and food-) comma food()	PMMPWPPP
Rfood(- and food-) with aunit	PVPPJPPP
Rfood(- and food-) with chatter	PVQPJPPP
Rfood(- and food-) with food(-	PLPPTPPP
Rfood(- and food--  food-)	OPNOVOOO
Rfood(- with food-)  #exact	PNMPVPPP
Rfood(- with food-) and food()	PTSPJPPP
Rfood-)  #01  detail(-	PPPPPVJP
Rfood-)  #01  food(-	PPPPPTLP
Rfood-)  #01  unknown3	PPPPPLTP
Rfood-)  #01 ^ ^	OPPPOMVP
Rfood-)  #01size  food()	PPPPOWKP
Rfood-)  #02  detail(-	PPPPPWIP
Rfood-)  #02  unknown3	PPRPRQKP
Rfood-)  #02 ^ ^	LPPPNPWP
Rfood-)  #03  chatter	UPPPOPLP
Rfood-)  #04  food()	MPTPNNRP
Rfood-)  #04  unknown3	VPPPNPMP
Rfood-)  #05  unknown3	WPNPOONO
Rfood-)  #05 ^ ^	QNOPWPMP
Rfood-)  #exact  detail	TPPPQNNO
Rfood-)  #exact  unknown1	PPPPPKWO
Rfood-)  #unit  chatter	OPOPONVP
Rfood-)  #unit  chatter(-	PPPPPUKP
Rfood-)  #unit  detail	PPTPPLQP
Rfood-)  #w0  detail(-	TPPPPPMP
Rfood-)  #w0  food()	RPSPOQLO
Rfood-)  #w0  unknown3	OPOPPMVP
Rfood-)  #w0 ^ ^	PPPPOPSN
Rfood-)  #w0 with chatter	PPPPOPNT
Rfood-)  #w1 with food()	TPPPPPLP
Rfood-)  #w2  food3	SPPPSOLP
Rfood-)  a  food()	NPPPMVPP
Rfood-)  chatter  chatter	YQMOKOOO
Rfood-)  chatter  detail	YOMPLPPP
Rfood-)  chatter  food()	JUVPKPPP
Rfood-)  chatter  unknown3	TOOPMPPP
Rfood-)  chatter ^ ^	UONPOPPP
Rfood-)  chatter(-  food-)	RSTPHPPP
Rfood-)  chatter(-  food--	PUPPLPPP
Rfood-)  detail  #exact	MNZPJPPP
Rfood-)  detail  #unit	UNRPLPPP
Rfood-)  detail  #w1	XOKPNPPP
Rfood-)  detail  chatter	VNROKPPP
Rfood-)  detail  figure	RPSPKPPP
Rfood-)  detail  food()	LZPPLPPP
Rfood-)  detail  unknown1	POSPNPPP
Rfood-)  detail ^ ^	MPSQOPOP
Rfood-)  detail with food()	ZNNPLPPP
Rfood-)  detail with food(-	RPRPMPPP
Rfood-)  detail()  food()	OQUPJPPP
Rfood-)  detail(-  food-)	PTTPJPPP
Rfood-)  food()  #01	PZKPKPPP
Rfood-)  food()  #02	PVNPLPPP
Rfood-)  food()  a	PUOPMPPP
Rfood-)  food()  chatter(-	PVQPJPPP
Rfood-)  food()  detail()	PUOPLPPP
Rfood-)  food()  detail(-	PVOPLPPP
Rfood-)  food()  food()	OUVPGPPP
Rfood-)  food()  food(-	PXNPKPPP
Rfood-)  food()  food2	RKSPPPPP
Rfood-)  food()  food3	PTVPGPPP
Rfood-)  food()  measure	RPOPOPPP
Rfood-)  food()  unknown2	OQUPLPPP
Rfood-)  food()  unknown3	OPVPKPPP
Rfood-)  food() ^ ^	NTSOLPOP
Rfood-)  food() and #unit	PPKPUPPP
Rfood-)  food() and food()	PPZPFPPP
Rfood-)  food() colon food()	PNNPTPPP
Rfood-)  food() comma food()	PLWPMPPP
Rfood-)  food() comma food(-	PNWPKPPP
Rfood-)  food() with detail(-	PKSPRPPP
Rfood-)  food() with food()	RJNPVPPP
Rfood-)  food() with food2	TKOPRPPP
Rfood-)  food() with measure	TNSPLPPP
Rfood-)  food(-  detail--	PVOPKPPP
Rfood-)  food(-  food-)	QVQPIPPP
Rfood-)  food1  chatter	XPOPIPPP
Rfood-)  food1  food()	NTRPLPPP
Rfood-)  food1 ^ ^	LPPPUPPP
Rfood-)  food1 with detail(-	LPPPTPPP
Rfood-)  food1 with food()	UPPPLPPP
Rfood-)  food1 with food(-	TPOPMPPP
Rfood-)  food2  detail	WPNPLPPP
Rfood-)  food2  food()	ORXPHPPP
Rfood-)  food2  measure	NONPUPPP
Rfood-)  food2  unknown1	VPPPKPPP
Rfood-)  food2 ^ ^	MQTPOPPP
Rfood-)  food3  chatter	VNQPKPPP
Rfood-)  food3  detail	WNMPMPPP
Rfood-)  food3  food()	PUSPIPPP
Rfood-)  food3  food(-	NOWPMPPP
Rfood-)  food3  food1	MURPLPPP
Rfood-)  food3  food3	RPSPLPPP
Rfood-)  food3  unknown3	WQMPKPPP
Rfood-)  food3 ^ ^	WOPPJPPP
Rfood-)  measure  #01	PPPPMMWP
Rfood-)  measure  #unit	PTPPLORP
Rfood-)  measure  detail	OONPRMUP
Rfood-)  measure  food()	PQOPM]GP
Rfood-)  measure  measure	OPOPKNXQ
Rfood-)  measure ^ ^	LPTPNOTO
Rfood-)  measure and a	PPRPUOKP
Rfood-)  measure with aunit	PPMPUPOP
Rfood-)  measure() ^ ^	NOPPVPNP
Rfood-)  seller  #unit	LPPPTPPP
Rfood-)  unknown1  chatter	WPOPKPPP
Rfood-)  unknown1  detail	JPPPVPPP
Rfood-)  unknown1  food()	UPTPHPPP
Rfood-)  unknown2  food()	LUSPLPPP
Rfood-)  unknown2  food2	WPOPJPPP
Rfood-)  unknown2 ^ ^	SROPMPPP
Rfood-)  unknown2 with food()	UOOPMPPP
Rfood-)  unknown3  food()	JXSPKPPP
Rfood-)  unknown3  food3	UNSPLPPP
Rfood-)  unknown3  measure	JRSPQPPP
Rfood-)  unknown3  unknown3	[MMPLPPP
Rfood-)  unknown3 ^ ^	RQQPMPPP
Rfood-) and a  chatter	RPPPPKSP
Rfood-) and a  food(-	KPPPOVPP
Rfood-) and chatter(-  food-)	OLRPTOPP
Rfood-) and detail  food()	LQTPOPPP
Rfood-) and detail  food(-	NWOPKPPP
Rfood-) and detail(-  food--	PUOPLPPP
Rfood-) and food()  chatter	QVQPIPPP
Rfood-) and food()  food()	PNOPTPPP
Rfood-) and food()  food(-	PKPPVPPP
Rfood-) and food() ^ ^	NYSOGPPP
Rfood-) and food() comma unknown2	PTPPMPPP
Rfood-) and food() with a	PJPPVPPP
Rfood-) and food1  food()	PUNPMPPP
Rfood-) and food2 ^ ^	NTRPMPPP
Rfood-) colon #exact  food()	PPPPPXHP
Rfood-) colon #exact stop food(-	PPPPPNRP
Rfood-) colon #unit  food()	PPOPPVKP
Rfood-) colon detail  food()	QOVPLPPP
Rfood-) colon detail(-  food-)	PNSPOPPP
Rfood-) colon energy ^ ^	PPPPPPUL
Rfood-) colon food()  chatter	VPKPOPPP
Rfood-) colon food3 comma food()	OOVPNPPP
Rfood-) comma #02  food()	PPPPPULP
Rfood-) comma #exact  food()	PPPPPULP
Rfood-) comma #exact  food(-	PPPPPWJP
Rfood-) comma #exact  unknown3	PPPPPULP
Rfood-) comma #exact ^ ^	OPPPPOYJ
Rfood-) comma #unit  food()	PPOPPXKO
Rfood-) comma #unit ^ ^	PPPPPONT
Rfood-) comma #w0  food()	QONPPTNO
Rfood-) comma #w0 ^ ^	PPPPPPTM
Rfood-) comma a  chatter	LPPPPMWP
Rfood-) comma a  detail(-	VPPPPJPP
Rfood-) comma a  food(-	NPPPOTOP
Rfood-) comma chatter  detail	LPUPPPPP
Rfood-) comma chatter  food2	LPQPTPPP
Rfood-) comma chatter  unknown1	UPOPLPPP
Rfood-) comma chatter(-  food-)	OUROLPOP
Rfood-) comma detail  chatter	LPYPLPPP
Rfood-) comma detail  unknown1	UPNPNPPP
Rfood-) comma detail colon detail	OPKPWPPP
Rfood-) comma detail comma #exact	OPMPUPPP
Rfood-) comma detail comma chatter	QPWPIPPP
Rfood-) comma detail comma detail	NOMPWPPP
Rfood-) comma detail comma detail()	NPLPUPPP
Rfood-) comma detail with aunit	UPNPNPPP
Rfood-) comma detail(-  food--	PXLPNPPP
Rfood-) comma food()  #exact	O\`EPLPPP
Rfood-) comma food()  #w1	PMSPPPPP
Rfood-) comma food()  chatter	TIWPLPPP
Rfood-) comma food()  detail	OHZPOPPP
Rfood-) comma food()  detail(-	PKUPPPPP
Rfood-) comma food()  food()	RJPPTPPP
Rfood-) comma food()  food2	PNVPMPPP
Rfood-) comma food()  unknown2	OLUPPPPP
Rfood-) comma food() comma #01	PSOPNPPP
Rfood-) comma food() comma #exact	PVOPLPPP
Rfood-) comma food() comma chatter(-	PUMPOPPP
Rfood-) comma food() comma detail(-	PYIPNPPP
Rfood-) comma food() comma food(-	P[JPLPPP
Rfood-) comma food() comma measure	PUKPPPPP
Rfood-) comma food() comma unknown3	PUKPPPPP
Rfood-) comma food() with a	PNUPNPPP
Rfood-) comma food() with food()	UKPPQPPP
Rfood-) comma food() with food(-	PLTPPPPP
Rfood-) comma food() with food3	PMVPMPPP
Rfood-) comma food(-  food--	PWMPMPPP
Rfood-) comma food(- and food--	PVNPMPPP
Rfood-) comma food2  chatter	QOVPKPPP
Rfood-) comma food2  food2	OOUPMPPP
Rfood-) comma measure  chatter	OPRPLOUP
Rfood-) comma measure  food()	VOMPNRNO
Rfood-) comma measure  measure	PPPPONPU
Rfood-) comma measure comma detail	OPNPUOOP
Rfood-) comma seller(-  food--	PSOPOPPP
Rfood-) comma unknown1  food2	KPPPVPPP
Rfood-) comma unknown1  unknown1	SPPPMPPP
Rfood-) comma unknown3 ^ ^	I[NPOPPP
Rfood-) comma unknown3 comma food(-	NWNPNPPP
Rfood-) line chatter(-  food-)	OUOOOOPP
Rfood-) line food() line food(-	PXJPOPPP
Rfood-) line unknown3 line food(-	NTOPOPPP
Rfood-) stop a  chatter	SPPPPKSP
Rfood-) stop detail  chatter	TPOPNPPP
Rfood-) stop food()  #exact	PUOPLPPP
Rfood-) stop food() ^ ^	PTNPOPPP
Rfood-) stop food() and food()	PJVPPPPP
Rfood-) stop food() stop food()	OXLPNPPP
Rfood-) stop food(-  food-)	PRRPMPPP
Rfood-) stop unknown2 ^ ^	LOVPOPPP
Rfood-) stop unknown3 ^ ^	NSPPPPPP
Rfood-) with #02  food()	MPOPPWNP
Rfood-) with #unit  food()	PPOPPTMP
Rfood-) with #w0  food()	OOOPPUOO
Rfood-) with a  unknown2	TPPPOPPP
Rfood-) with aunit  food()	KOOPOXOP
Rfood-) with chatter  food()	MPRPSPPP
Rfood-) with chatter with food()	MPOPTPPP
Rfood-) with chatter(-  food-)	RUNOMOOO
Rfood-) with detail  food()	NPVOOOPO
Rfood-) with detail  food(-	TQOPNPPP
Rfood-) with detail  unknown2	VPLPNPPP
Rfood-) with detail ^ ^	PXNPKPPP
Rfood-) with detail(-  food-)	OOTOPOOO
Rfood-) with food()  #exact	OLUPOPPP
Rfood-) with food()  chatter(-	PUKPPPPP
Rfood-) with food()  food2	QVIPPPPP
Rfood-) with food()  food3	PNTPOPPP
Rfood-) with food()  measure	PKUPPPPP
Rfood-) with food() and #unit	PJVPPPPP
Rfood-) with food() and aunit	PWJPOPPP
Rfood-) with food() and detail	PMTPOPPP
Rfood-) with food() and food()	POTPNPPP
Rfood-) with food() and food2	PLTPQPPP
Rfood-) with food() comma #exact	PNNPSPPP
Rfood-) with food() comma #w0	PUOPMPPP
Rfood-) with food() comma chatter	OVRPKPPP
Rfood-) with food() comma detail	PLNPVPPP
Rfood-) with food() comma food()	PJYPMPPP
Rfood-) with food() with a	PWOPKPPP
Rfood-) with food() with food(-	PWLPMPPP
Rfood-) with food() with measure	PUMPOPPP
Rfood-) with food2 ^ ^	XJPPOPPP
Rfood-) with food2 and food()	OPTPLPPP
Rfood-) with food3 and food()	NKXPPPPP
Rfood-) with food3 comma food(-	NOUPOPPP
Rfood-) with unknown2 ^ ^	UOOPNPPP
Rfood-) with unknown3 comma chatter	WNLPOPPP
Rfood--  food-)  #exact	OMIP\\PPP
Rfood--  food-)  chatter	SLOPSPPP
Rfood--  food-)  food()	PQTPKPPP
Rfood-- and food-)  chatter	PTPPMPPP
Rfood-- with detail--  food-)	PQTPMOPP
Rfood-- with food-)  #exact	PKOPWPPP
Rfood-- with food-)  detail	PSSPJPPP
Rfood-- with food-)  food()	POKPVPPP
Rfood-- with food-) ^ ^	ONOPUPPP
Rfood-- with food-) and a	PWNPLPPP
Rfood-- with food-) and food()	PWPPJPPP
Rfood-- with food-) comma food(-	PPKPVPPP
Rfood1  detail  food()	ULLPSPPP
Rfood1  detail  food(-	NONPUPPP
Rfood1  detail(-  food-)	TMLPTPPP
Rfood1  food() ^ ^	QQLOTPPP
Rfood1  food(-  food-)	NNPPTPPP
Rfood1  food2  food()	NOPPSPPP
Rfood1  unknown2  food()	NPPPSPPP
Rfood1  unknown2 ^ ^	SPNPOPPP
Rfood2  chatter  unknown2	SPPPMPPP
Rfood2  chatter ^ ^	KPOPWPPP
Rfood2  chatter with food()	UPOPLPPP
Rfood2  detail  #exact	OPWPKPPP
Rfood2  detail  food()	OMOPUPPP
Rfood2  food()  #unit	PKNPWPPP
Rfood2  food()  detail	PSSPJPPP
Rfood2  food()  detail(-	PUOPKPPP
Rfood2  food()  food()	MQSPOPPP
Rfood2  food()  food(-	NRTPMPPP
Rfood2  food()  unknown1	TLLPTPPP
Rfood2  food() ^ ^	RJQOUPPP
Rfood2  food() comma chatter	LUOPQPPP
Rfood2  food2  chatter	OPNPTPPP
Rfood2  food2  food()	LRQPQPPP
Rfood2  measure  chatter	MPPPUOOP
Rfood2  measure ^ ^	VPOPOPMP
Rfood2  unknown2 ^ ^	LPOPVPPP
Rfood2  unknown3  food()	NONPUPPP
Rfood2 and food()  food()	PNPPRPPP
Rfood2 and food() ^ ^	QIRPTPPP
Rfood2 and food(-  food-)	PLPPTPPP
Rfood2 comma #02  food()	RPPPPKSP
Rfood2 comma #unit ^ ^	PPPPPPVK
Rfood2 comma detail comma detail	OPUPMPPP
Rfood2 comma food() comma detail	PJOPVPPP
Rfood2 comma food(-  food-)	PKSPSPPP
Rfood2 comma food1  chatter	LPPPUPPP
Rfood2 with chatter  food()	LPUPOPPP
Rfood2 with food()  chatter	OVLPOPPP
Rfood2 with food() ^ ^	OITPTPPP
Rfood2 with food() comma detail	PNNPTPPP
Rfood2 with food2 ^ ^	NPOPSPPP
Rfood3  #01 ^ ^	QPPPSOLP
Rfood3  #w2  food()	POPPVMOP
Rfood3  chatter  chatter	VPPPKPPP
Rfood3  chatter with food(-	UPPPKPPP
Rfood3  detail(-  food-)	OMPPTPPP
Rfood3  food()  chatter	SJSPPPPP
Rfood3  food()  detail(-	POMPTPPP
Rfood3  food() stop a	VJPPPPPP
Rfood3  food() with food()	TLLPTPPP
Rfood3  food2 ^ ^	NNNPWPPP
Rfood3  food3  chatter	JOPPWPPP
Rfood3  food3  food2	PPUPLPPP
Rfood3  food3 ^ ^	RMKPWPOP
Rfood3  unknown3  food()	NOPPTPPP
Rfood3 and food()  food()	PKPPUPPP
Rfood3 colon food3  food()	PPMPTPPP
Rfood3 comma #w0  chatter	NPPPPPUN
Rfood3 comma detail ^ ^	OPIOYPPP
Rmeasure  #02  detail(-	PPPPOLUP
Rmeasure  #03  food(-	OPPPTONP
Rmeasure  chatter  food()	OOPPSPPP
Rmeasure  chatter with food()	TSOPJPPP
Rmeasure  detail  food()	PTNPNPPP
Rmeasure  detail with food()	MPUPNPPP
Rmeasure  food()  food()	MUTPLPPP
Rmeasure  food()  food2	RPSPKPPP
Rmeasure  food() and food()	NMVPPPPP
Rmeasure  food() comma food()	OPTONPPP
Rmeasure  food(-  food--	PMKPYPPP
Rmeasure  food2 comma detail	ULPPOPPP
Rmeasure  food3 ^ ^	LTPPPPPP
Rmeasure  measure  detail(-	PNPPOVNP
Rmeasure  measure ^ ^	NOOPMPOX
Rmeasure  measure()  food()	ONPPOVOO
Rmeasure  measure() ^ ^	OOOPNOQU
Rmeasure()  food()  food()	QQRPMPPP
Rmeasure()  food(-  food-)	PNVPLPPP
Rmeasure() with food() and food()	PNSPPPPP
Rmilk()  food() ^ ^	PJPPWPPP
Rmilk-)  food(-  food-)	PMPPTPPP
Rseller  #unit  chatter	PPPPUPKP
Rseller  chatter  chatter	LOOPUPPP
Rseller  chatter(-  food-)	OMOPUPPP
Rseller  detail  food()	PKLPYPPP
Rseller  detail  food(-	NONPUPPP
Rseller  detail(-  food-)	PJNPXPPP
Rseller  detail(-  food--	PLPPTPPP
Rseller  food()  food()	NOPPTPPP
Rseller  food()  food(-	PNNPTPPP
Rseller  food() ^ ^	PLUPOPPP
Rseller  food(-  food-)	PHQPXPPP
Rseller  food(-  food--	PLMPXPPP
Rseller  measure  food()	NNOPXNNP
Rseller  measure  food(-	PPPPUNNP
Rseller  measure(-  food-)	NMOPVPPP
Rseller  unknown1  food()	MPPPTPPP
Rseller  unknown3  food()	OOPPRPPP
Rseller()  unknown1  #02	LPPPTPPP
Runknown1  #01  food(-	OPPPUMOP
Runknown1  #02  food()	MPPPUNPP
Runknown1  #w2 ^ ^	SPPPPPMP
Runknown1  a  food()	VPPPPJPP
Runknown1  aunit  food2	SPPPPMPP
Runknown1  chatter  detail	KPORTPPP
Runknown1  chatter  unknown1	KPPQSPPP
Runknown1  chatter ^ ^	NOOVNPPP
Runknown1  chatter(-  food-)	QMPTPPPP
Runknown1  detail  food()	NNNRTPPP
Runknown1  detail(-  food-)	PLI\\PPPP
Runknown1  food()  #exact	PPNRPPPP
Runknown1  food()  chatter	YLPKPPPP
Runknown1  food()  unknown1	PPLRRPPP
Runknown1  food() ^ ^	MLK]PPOP
Runknown1  food() comma chatter	XOMLQPPP
Runknown1  food() with chatter	WOPKPPPP
Runknown1  food(-  food-)	SJK[NPPP
Runknown1  food2 ^ ^	MOOXNPPP
Runknown1  food3 ^ ^	JOOYOPPP
Runknown1  unknown3  food3	LPPTPPPP
Runknown1  unknown3 ^ ^	HPPXPPPP
Runknown1 with food() ^ ^	WKPOOPPP
Runknown2  #02 ^ ^	UPPPPPLP
Runknown2  #03 ^ ^	TPPPPPMP
Runknown2  a  food()	XPPPPIPP
Runknown2  chatter ^ ^	KPOTRPPP
Runknown2  detail  detail(-	UKPPPPPP
Runknown2  detail  food()	LWNPPPPP
Runknown2  detail  food(-	UKPPPPPP
Runknown2  detail ^ ^	PPJMXPPP
Runknown2  energy ^ ^	UPPPPPIR
Runknown2  food()  chatter	SJPUPPPP
Runknown2  food()  food()	IWPPQPPP
Runknown2  food() ^ ^	ONGYSPPP
Runknown2  food() and chatter	YHPPPPPP
Runknown2  food() and food()	PPKPUPPP
Runknown2  food() comma unknown1	TLPPPPPP
Runknown2  measure  food(-	NOPPOUPP
Runknown2  unknown2 ^ ^	OPOPSPPP
Runknown2 and food() ^ ^	ULOPPPPP
Runknown2 with a  food(-	LPPPPTPP
Runknown2 with detail  food()	PMTPPPPP
Runknown2 with food()  food()	OJXPOPPP
Runknown2 with food() and food()	OG[PPPPP
Runknown2 with food(-  food-)	PJWPPPPP
Runknown3  #05  unknown3	KPPPMWOS
Runknown3  #exact ^ ^	QPPPSPKQ
Runknown3  #w0 ^ ^	XPPPPPIO
Runknown3  a  food(-	JPPPPVPP
Runknown3  detail  food()	NMRPTPPP
Runknown3  detail(-  food-)	NNUPQPPP
Runknown3  food()  chatter	VLPOOPPP
Runknown3  food()  food()	PQSPLPPP
Runknown3  food()  food(-	NTPPOPPP
Runknown3  food()  unknown1	SPJOSPPP
Runknown3  food()  unknown3	SIPRQPPP
Runknown3  food() ^ ^	KQMRVPOP
Runknown3  food() colon food()	LTPPPPPP
Runknown3  food() comma chatter	LQXPKPPP
Runknown3  food() with food()	LNVOQPPP
Runknown3  food2  unknown3	TPPPLPPP
Runknown3  food2 and food()	PPVPJPPP
Runknown3  measure  chatter	XPPPONLP
Runknown3  measure  food()	MPOPURNP
Runknown3  measure ^ ^	KPOPUPQP
Runknown3  unknown3 ^ ^	QPNOSPPP
Runknown3 comma food() comma food(-	PSOPNPPP
Runknown3 with food()  food()	PNTPOPPP
Runknown3 with food() and food()	PJVPPPPP
Runknown3 with unknown3 ^ ^	VNLPPPPP
S#01  chatter  #03	OPPPUNMP
S#01  detail  food()	PNNPUPPP
S#01  food()  #02	OPPPOVMP
S#01  food()  #02size	PPPPPULP
S#01  food()  #exact	RPPPOTMN
S#01  food()  #unit	PPPPPSNP
S#01  food()  #w0	NPOPPWNO
S#01  food()  food()	OSOPOPPP
S#01  food()  food(-	PXMPLPPP
S#01  food() comma detail	TNQPMPPP
S#01  food() comma food(-	PROPPPPP
S#01  food(- with food-)	PTRPKPPP
S#01 comma #exact  food()	PUKPPPPP
S#02  chatter  #02	VPPPPNMP
S#02  chatter  chatter	JPPPVPPP
S#02  chatter()  food(-	PLOPUPPP
S#02  detail  food()	PITPTPPP
S#02  food()  #02	RPPPOUJP
S#02  food()  #exact	PPPPOUMP
S#02  food()  #unit	PPPPPULP
S#02  food()  #w0	PPPPRRMP
S#02  food()  chatter	XQOPHPPP
S#02  food()  detail	VOSPHPPP
S#02  food()  detail(-	ROTPLPPP
S#02  food()  energy	PPPPNOVM
S#02  food()  food()	OSSPLPPP
S#02  food()  food(-	PXQPHPPP
S#02  food()  food2	NNNPVPPP
S#02  food()  unknown1	WPPPJPPP
S#02  food() and food()	OSOPPPPP
S#02  food() comma #exact	OPPPPLUP
S#02  food() comma detail	UPOPLPPP
S#02  food() with food()	PRQPMPPP
S#02  food() with unknown3	NTNPPPPP
S#02  food2  food(-	PLOPUPPP
S#02  food2 with food2	OPOPSPPP
S#02  food2 with unknown2	MPPPTPPP
S#02  food3  food(-	PKPPUPPP
S#02  seller  food()	PMOPTPPP
S#02  seller  food(-	PNOPSPPP
S#02  unknown2  food()	PLPPTPPP
S#02size  food() comma chatter	KPUPPPPP
S#03  food()  chatter	SPPPNPPP
S#03  food()  detail(-	PTOPLPPP
S#03  food()  food()	PQTPLPPP
S#03  food() comma detail	NPUPMPPP
S#03  food() comma food()	TQLPOPPP
S#03 comma a  unknown3	KVPPPPPP
S#04  chatter  chatter	LPPPTPPP
S#04  food()  food()	OOTPNPPP
S#05  food()  #05	MOPPNPWP
S#05  unknown3  #05	NPPPMWOP
S#exact  chatter  chatter	LPPPUPPP
S#exact  chatter  detail	JSSPOPPP
S#exact  chatter  food()	SNNORPPP
S#exact  chatter comma food()	ORLPSPPP
S#exact  detail  #exact	VPPPPNMP
S#exact  detail  chatter	UROPKPPP
S#exact  detail  detail	JSOOTPPP
S#exact  detail  detail(-	OOOPUPPP
S#exact  detail  food()	O\\KPJPPP
S#exact  detail  food(-	PMOPUPPP
S#exact  detail  food3	POOPRPPP
S#exact  detail comma detail	VMPPNPPP
S#exact  detail comma food()	QVIPPPPP
S#exact  detail comma food(-	PTLPPPPP
S#exact  detail(-  food-)	OYOPJPPP
S#exact  food()  #01size	PPPPPUKP
S#exact  food()  #exact	PPPPNUOO
S#exact  food()  #w0	OPOPOOTP
S#exact  food()  chatter	[ONPIPPP
S#exact  food()  detail	VMROMPPP
S#exact  food()  detail(-	PQTPLPPP
S#exact  food()  food()	OWUPFPPP
S#exact  food()  food(-	PWNPKPPP
S#exact  food()  food1	UPPPLPPP
S#exact  food()  unknown1	YPPPHPPP
S#exact  food()  unknown2	XOMPMPPP
S#exact  food() and food(-	PKOPUPPP
S#exact  food() comma detail	OQ_PBPPP
S#exact  food() comma food()	PSRPLPPP
S#exact  food() comma food2	PPVPKPPP
S#exact  food() comma measure	OOSPLUNP
S#exact  food() comma unknown3	MSQPOPPP
S#exact  food() with chatter	NPUPOPPP
S#exact  food() with detail	MJUPTPPP
S#exact  food() with detail(-	PMVPNPPP
S#exact  food() with food()	ONTPOPPP
S#exact  food() with food(-	PGVPSPPP
S#exact  food(- and food-)	OJOPYOPP
S#exact  food(- and food--	POPPSPPP
S#exact  food(- with detail--	PMNPXOPP
S#exact  food(- with food--	OMNOWOPP
S#exact  food1  detail	SLLPUPPP
S#exact  food2  chatter	LPOPUPPP
S#exact  food3  food()	OPVRKPPP
S#exact  measure  chatter	KUPPPPPP
S#exact  measure  measure	SVPPPJMP
S#exact  seller  unknown1	LPPPTPPP
S#exact  unknown1  chatter	JPPWPPPP
S#exact  unknown1  food()	MMMZOPPP
S#exact  unknown2  food()	JROUPPPP
S#exact  unknown3  food()	LUNPRPPP
S#exact comma #01  food()	PVJPPPPP
S#exact comma #unit  food()	PULPPPPP
S#exact comma food()  food()	PLPPUPPP
S#exact line food()  food()	PKPPUPPP
S#unit  chatter  unknown3	KSOPSPPP
S#unit  detail  detail	OOJPYPPP
S#unit  detail  detail(-	PLNPWPPP
S#unit  food()  detail	NOWPLPPP
S#unit  food()  detail(-	PUNPMPPP
S#unit  food()  food()	PUPPLPPP
S#unit  food()  food(-	PVPPKPPP
S#unit  food()  food1	VPOPKPPP
S#unit  food()  food3	LROPSPPP
S#unit  food()  measure	TPPPSOKP
S#unit  food()  unknown3	VOOPMPPP
S#unit  food() and food()	PVLPNPPP
S#unit  food() colon #exact	PPPPPLUO
S#unit  food() colon food()	PMUPOPPP
S#unit  food() comma chatter	LPUPPPPP
S#unit  food() comma detail	NPZPHPPP
S#unit  food() comma food()	TOQPMPPP
S#unit  food() line food()	PLUPPPPP
S#unit  food() with detail(-	PYHPOPPP
S#unit  food2  food()	OQLPTPPP
S#unit  food3  chatter	MOPPUPPP
S#unit  measure  food()	PNMPUPPP
S#unit  seller  food3	ONOPUPPP
S#unit  unknown1  food()	MOPVOPPP
S#unit  unknown3  food()	LONPXPPP
S#unit comma #exact  food()	PUKPPPPP
S#unit with #unit  food()	PSMPPPPP
S#w0  chatter  food()	KQTPRPPP
S#w0  detail  a	ZPPPPGOP
S#w0  food()  #w0	[PNPOGQP
S#w0  food()  food()	PURPJPPP
S#w0  food() comma measure	NPNPOUPP
S#w0  food() with food3	UMOPPPPP
S#w0  food2  food()	OPNPTPPP
S#w1  chatter  #w1	TPPPPPMP
S#w1  chatter  food()	NSPPPPPP
S#w1  chatter  food(-	KSRPPPPP
S#w1  food()  #w1	RPPPPLSP
S#w1  food()  chatter	SPPPMPPP
S#w2  food()  measure	MPPPPNUP
S#w2  unknown2  food()	NSNORPPP
S#w3  chatter  #w3	VPPPPLNP
S^  #0/00  unknown3	VJPPPPPP
S^  #01  chatter	JTPPRPPP
S^  #01  detail	LTPPPPPP
S^  #01  food()	SNOPPPPP
S^  #02  chatter	GYPPQPPP
S^  #02  detail	IWPPPPPP
S^  #02  food()	SONPPPPP
S^  #02  unknown2	KUPPPPPP
S^  #03  chatter	JVPPPPPP
S^  #03  unknown3	JSPPSPPP
S^  #03 colon figure	RNPPPPPP
S^  #04  chatter	TMPPPPPP
S^  #exact  #0/002	MTPPPOPP
S^  #exact  #02	MOPPPUPP
S^  #exact  #w2	PTPPPLPP
S^  #exact  chatter	HXPPPPPP
S^  #exact  detail	C_OPPPPP
S^  #exact  detail()	MUPPPPPP
S^  #exact  food()	I]KPOPPP
S^  #exact  food2	JXOPPPPP
S^  #exact  unknown2	JVPPPPPP
S^  #exact  unknown3	IXPPPPPP
S^  #unit  #02	PTPPPLPP
S^  #unit  chatter	HXPPPPPP
S^  #unit  detail	HWOPRPPP
S^  #unit  food()	JULPUPPP
S^  #unit  food2	JVPPPPPP
S^  #unit  unknown2	LTPPPPPP
S^  #unit  unknown3	KUPPPPPP
S^  #w0  chatter	LSPPQPPP
S^  #w1  detail	KUPPPPPP
S^  a  food()	SNOPPPPP
S^  a  unknown3	TLPPPPPP
S^  aunit  #02	PUPPPLPP
S^  aunit  food2	MUPPPPPP
S^  aunit  unknown2	IWPPPPPP
S^  aunit with food()	PIXPPPPP
S^  chatter  #04	LPPPSSOP
S^  chatter  #exact	ZPPPPGPP
S^  chatter  #w0	NPPPPWOM
S^  chatter  #w1	TPPPPMOP
S^  chatter  aunit	LQPPPTOP
S^  chatter  chatter	OOPPTPPP
S^  chatter  chatter(-	YHPPPPPP
S^  chatter  detail()	UKPPPPPP
S^  chatter  detail(-	RKPPTPPP
S^  chatter  energy	IOPPPQNZ
S^  chatter  food()	NPNPTPPP
S^  chatter  food3	NKQPUPPP
S^  chatter  measure	POPPUPMP
S^  chatter colon food()	LXNPOPPP
S^  chatter with food()	WMNPOPPP
S^  chatter()  food()	LOOPVPPP
S^  detail  a	VPPPPJPP
S^  detail  aunit	UPPPPKPP
S^  detail  chatter	JPPPVPPP
S^  detail  detail	OKQPUPPP
S^  detail  detail(-	PKPPUPPP
S^  detail  food()	LOOPVPPP
S^  detail  food(-	MOOPVPPP
S^  detail  measure	PPPPWNLP
S^  figure  figure	LTPPPPPP
S^  food()  #0/00	RPPPMKWP
S^  food()  #01	PPPPOD]P
S^  food()  #01size	PPPPOKWP
S^  food()  #02	PPPPQFYP
S^  food()  #03	QPPPLNVP
S^  food()  #04	QPPPLOUP
S^  food()  #exact	TPPPPHUO
S^  food()  #unit	ROPPNJVO
S^  food()  #w0	OOXPOHPR
S^  food()  #w1	LPPPNTRP
S^  food()  #w2	MOQPLQWP
S^  food()  aunit	OPPPNMWP
S^  food()  chatter	TOSPJPPP
S^  food()  detail	QOUQKPPP
S^  food()  detail(-	OMRPRPPP
S^  food()  energy	OPPPKN_J
S^  food()  food()	RQSPKPPP
S^  food()  food(-	PHSPVPPP
S^  food()  food1	RNUPKPPP
S^  food()  food2	TSKPOPPP
S^  food()  food3	PKOPWPPP
S^  food()  measure	OPPPMLYO
S^  food()  measure()	RNOPTONO
S^  food()  unknown3	PMURLPPP
S^  food() and aunit	MPPPOVNP
S^  food() and detail(-	PMNPUPPP
S^  food() and food()	PSMPPPPP
S^  food() and food2	OKOPXPPP
S^  food() and measure	VPOPNMPP
S^  food() and unknown2	WOPPKPPP
S^  food() colon #02	MPOPOPVP
S^  food() colon #exact	OPPPOWMN
S^  food() colon detail	VNPPMPPP
S^  food() colon food()	OLZPLPPP
S^  food() colon food(-	PNUPMPPP
S^  food() colon food3	ONUPOPPP
S^  food() comma chatter	UPPPLPPP
S^  food() comma detail	NN\`PDPPP
S^  food() comma detail(-	RRRPJPPP
S^  food() comma food()	QVRPGPPP
S^  food() comma food(-	QQRPKPPP
S^  food() comma food2	NNZPKPPP
S^  food() comma food3	TPMPOPPP
S^  food() comma unknown3	RRNPOPPP
S^  food() with #exact	PPPPPTMP
S^  food() with chatter	UOQPLPPP
S^  food() with food()	RSNPNOPP
S^  food() with food(-	PRRPMPPP
S^  food() with food2	MOTPRPPP
S^  food() with food3	QNTPNOPP
S^  food() with unknown3	HWSPOPPP
S^  food(-  food--	PNVPMOOP
S^  food(- and food-)	POOPTPPP
S^  food(- with food-)	NPMPWPOP
S^  food1  unknown2	NPPPSPPP
S^  food2  food()	VLRPLPPP
S^  food2  food3	OKNPXPPP
S^  food2  unknown1	OOPPSPPP
S^  food2 comma detail	PPUPLPPP
S^  food3  #02	PPPPVLOP
S^  food3  detail	OOOPSPPP
S^  food3  detail(-	PKSPRPPP
S^  food3  food()	TKPPRPPP
S^  food3  food(-	PILP\\PPP
S^  food3  food3	PLTPPPPP
S^  food3  unknown3	NMOPVPPP
S^  food3 comma detail	PPVPJPPP
S^  food3 stop food()	TLPPPPPP
S^  measure  #03	OPPPTONP
S^  measure  chatter	KOPPVPPP
S^  measure  food()	UKOPRPPP
S^  measure  measure	SKPPOWLP
S^  measure  measure()	ONPPOUOO
S^  measure()  food()	OOVPMPPP
S^  measure()  unknown3	NOOPTPPP
S^  seller  #03	LPPPORTP
S^  seller  chatter	KOPPWPPP
S^  seller  chatter(-	OLOPWPPP
S^  seller  detail	NMNPXPPP
S^  seller  detail(-	PJOPXPPP
S^  seller  figure	KPPPUPPP
S^  seller  food()	MKPPXPPP
S^  seller  food(-	PHQPXPPP
S^  seller  food2	MONPVPPP
S^  seller  food3	OLRPTPPP
S^  seller  measure	JNOP]QKP
S^  seller  measure(-	PLPPUPPP
S^  seller  unknown1	JPOPWPPP
S^  seller  unknown2	KPPPUPPP
S^  seller  unknown3	LNOPXPPP
S^  seller()  unknown1	LPPPTPPP
S^  unknown1  #exact	VPPPPKPP
S^  unknown1  a	VPPPPJPP
S^  unknown1  aunit	SPPPPMPP
S^  unknown1  food()	WMPLPPPP
S^  unknown2  #02	WPPPPIPP
S^  unknown2  detail	UKPPPPPP
S^  unknown2  energy	UPPPPNPM
S^  unknown2  food()	ZEOPRPPP
S^  unknown2  food(-	VIPPRPPP
S^  unknown2 and unknown2	MPPPTPPP
S^  unknown3  #exact	PPPPRIVP
S^  unknown3  detail	SJMPVPPP
S^  unknown3  detail(-	NMOPVPPP
S^  unknown3  food()	PMUPOPPP
S^  unknown3  food(-	RKPPSPPP
S^  unknown3  food3	MNOPVPPP
S^  unknown3  unknown2	JPOPWPPP
S^  unknown3  unknown3	KOOPWPPP
S^  unknown3 comma detail(-	PZJPMPPP
S^  unknown3 comma food()	PUPPLPPP
S^  unknown3 comma food(-	PXLPLPPP
S^ ^ ^  #exact	QNPPPTOP
S^ ^ ^  a	NPPPPRPP
S^ ^ ^  food()	RUNOONOO
S^ ^ ^  food3	OUOPOOPP
S^ ^ ^  seller	QUOOONOO
S^ ^ ^ line food()	OSNPPPPP
S^ ^ ^ with a	TPPPPMPP
S^ with detail  food()	TLPPPPPP
S^ with food()  chatter	JPQPUPPP
Sa  chatter  measure	IOOPOTWP
Sa  chatter  measure()	JOPPOVRP
Sa  detail  #w2	OVPPPLPP
Sa  detail  measure	MPPPNVPP
Sa  food()  chatter	QPOPQPPP
Sa  food()  detail	QONPRPPP
Sa  food()  energy	PPPPPPUL
Sa  food()  figure	TPPPMPPP
Sa  food()  food()	MMNPYPPP
Sa  food()  food(-	POUPLPPP
Sa  food()  measure	OPQPSNPP
Sa  food() and food()	PUOPMPPP
Sa  food() comma chatter	YPMPKPPP
Sa  food() comma detail	UPMPOPPP
Sa  food() comma measure	SPNPNOTO
Sa  food() with detail(-	PLVPOPPP
Sa  food() with food()	SSRPJOPP
Sa  food() with food2	URMPMPPP
Sa  food(-  food-)	TMOPROOP
Sa  food1  measure	TPPPPMPP
Sa  food2  measure	LPPPUROP
Sa  food3  food()	NPNPTPPP
Sa  unknown1  food()	TQPLPPPP
Sa  unknown1  measure	RTPPPKPP
Sa  unknown2  food()	SQMOPPPP
Sa  unknown2  measure	KPPPPTRP
Sasize  food() comma detail	XPJPOPPP
Saunit  detail  detail(-	OTNPOPPP
Saunit  food()  chatter	UOOPMPPP
Saunit  food()  food()	OJKP\\PPP
Saunit  food()  unknown2	XPOPIPPP
Saunit  food() and food()	PQPPPPPP
Saunit  food() and food(-	PVNPLPPP
Saunit  food() with a	TPPPPLPP
Saunit  food() with food()	TVMPKPPP
Saunit  food(-  food-)	NNLPYPPP
Saunit  food(- with food-)	SPUPIPPP
Saunit  unknown2  detail	UMNPPPPP
Saunit  unknown2  food(-	OUNOPPPP
Saunit with food() and food()	PLTPPPPP
Schatter  #01  food()	PMUPOPPP
Schatter  #02  detail	TITPPPPP
Schatter  #02  food()	KOWPPPPP
Schatter  #02  food(-	PJVPPPPP
Schatter  #02  food3	PKVPOPPP
Schatter  #02 colon #01	PPPPTMPP
Schatter  #03 and a	MPPPPTPP
Schatter  #exact  chatter	UKPPPPPP
Schatter  #exact  detail	TOPOOOOO
Schatter  #exact  detail()	VKPPPPPP
Schatter  #exact  food()	PMUPOPPP
Schatter  #exact  measure()	PLPPPVPP
Schatter  #exact  unknown3	VJPPPPPP
Schatter  #unit  a	UPPPPKPP
Schatter  #unit  chatter	NRPPPPPP
Schatter  #unit  detail	TNOPPPPP
Schatter  #unit  food()	NMUPOPPP
Schatter  #unit  food2	SNPPPPPP
Schatter  #unit  unknown2	VKPPPPPP
Schatter  #unit  unknown3	VJPPPPPP
Schatter  #w0  food()	YJNPNPPP
Schatter  #w1size  detail()	SNPPPPPP
Schatter  #w2  unknown2	SNPPPPPP
Schatter  #w3  detail	TLPPPPPP
Schatter  a  chatter(-	VKPPPPPP
Schatter  a  food()	\\IMOOPPP
Schatter  a  food(-	RKUPOPPP
Schatter  a  food1	SNPPPPPP
Schatter  a  food2	WKOPOPPP
Schatter  a  seller	KUPPPPPP
Schatter  a  unknown2	TINPUPPP
Schatter  aunit  chatter	VLPPOPPP
Schatter  aunit  detail	ULOPPPPP
Schatter  aunit  food()	XKOOOPPP
Schatter  aunit  food1	UKPPPPPP
Schatter  aunit  food2	YIPPOPPP
Schatter  aunit  unknown3	ZFPPPPPP
Schatter  aunit and #w2	SOPPPKSP
Schatter  chatter  #02	OOPPRQOP
Schatter  chatter  #03	RPPPPPNP
Schatter  chatter  #04	RPPPPPOP
Schatter  chatter  #exact	HOPPPZPO
Schatter  chatter  #unit	POPPPOSO
Schatter  chatter  #w1	IPPPQQUP
Schatter  chatter  asize	MOPPPSQP
Schatter  chatter  aunit	UOPPPJQR
Schatter  chatter  detail	VNROKPPP
Schatter  chatter  detail()	TPNPOPPP
Schatter  chatter  detail(-	MTQOPOPP
Schatter  chatter  figure	LPPPUPPP
Schatter  chatter  food(-	POSPOOPP
Schatter  chatter  food2	QTNONPPP
Schatter  chatter  food3	RRNPPOPP
Schatter  chatter  measure	ZROOPNHO
Schatter  chatter  measure()	UOPPRKPP
Schatter  chatter  unknown2	UPMPOPPP
Schatter  chatter comma #01	KPPPPOWP
Schatter  chatter comma #unit	OPPPPMUO
Schatter  chatter comma measure	MPPPPOUO
Schatter  chatter stop detail	MSPPPPPP
Schatter  chatter with food()	RSKOQPPP
Schatter  chatter with food(-	OULPPPPP
Schatter  chatter with food2	VOMPOPPP
Schatter  chatter with unknown3	VOMPPPPP
Schatter  detail  aunit	MPPPPPSP
Schatter  detail  chatter	VPOPKPPP
Schatter  detail  food3	LTOPRPPP
Schatter  detail(-  food-)	VMOPPPPP
Schatter  energy  #exact	TPPPPLPP
Schatter  figure  chatter	UOOONPPP
Schatter  food()  #01	PPPPOVKP
Schatter  food()  #exact	PPPPOLUP
Schatter  food()  a	VPPPPJPP
Schatter  food()  detail	WOMONPPP
Schatter  food()  food()	ROSOMPPP
Schatter  food()  food1	VPPPKPPP
Schatter  food()  measure	RPRPSPJO
Schatter  food()  unknown3	NSUPJPPP
Schatter  food() and detail(-	PWPPJPPP
Schatter  food() and food()	WUPPFOOO
Schatter  food() and food2	OTPPLPPP
Schatter  food() comma chatter	VPNPMPPP
Schatter  food() comma detail	ORJPUPPP
Schatter  food() comma food()	PMVPNPPP
Schatter  food() with detail(-	PUOPNOPP
Schatter  food() with food()	NUSOLOPP
Schatter  food() with food(-	OTPPNPPP
Schatter  food() with unknown2	UPNOOOPO
Schatter  food(-  food-)	VMNOROOO
Schatter  food(- and food-)	VROOKPPP
Schatter  food1  food()	YKMOPPPP
Schatter  food2  food()	ULOPQPPP
Schatter  food2 comma #02	SPPPPJSP
Schatter  measure  chatter	VPPPKPPP
Schatter  measure  food()	QPVOKPPP
Schatter  seller  #w0	MPPPPLVQ
Schatter  seller  food()	LPTPPPPP
Schatter  unknown1  chatter	WOOLOPPP
Schatter  unknown1  food()	ZPOJOPPP
Schatter  unknown1  food(-	WMPMPPPP
Schatter  unknown1  food2	WPPKOPPP
Schatter  unknown1  food3	VPOKPPPP
Schatter  unknown1 with food()	TQLPOPPP
Schatter  unknown2  food()	YJKOTPPP
Schatter  unknown2 and a	JPPPPVPP
Schatter  unknown2 and food()	TNOPPPPP
Schatter  unknown2 stop food()	KVPPPPPP
Schatter  unknown2 with a	LPPPPTPP
Schatter  unknown2 with food()	SRKPPPPP
Schatter  unknown3  a	UPPPPKPP
Schatter  unknown3  food()	TQNNOPPP
Schatter  unknown3  unknown3	VOOOMPPP
Schatter and chatter  a	LPPPPTPP
Schatter and chatter  measure	JRPPPTPP
Schatter and detail  a	IPPPPURP
Schatter colon food() comma food()	TQKPPPPP
Schatter comma #exact  food()	TISPPPPP
Schatter comma chatter  #03	NPPPPSPP
Schatter comma chatter  #w1	VPPPPPKP
Schatter comma chatter  a	IPPPPWPP
Schatter comma chatter  aunit	NPPPPRRO
Schatter comma chatter  food()	LRSPPPPP
Schatter comma food()  chatter	UPPPKPPP
Schatter stop chatter  food(-	KVPPPPPP
Schatter stop food()  chatter	TPPPMPPP
Schatter with #unit  food(-	PSNPPPPP
Schatter with a  food()	RMRPOPPP
Schatter with chatter  food()	LVNOQPPP
Schatter with detail  #05	KOPPPPPV
Schatter with detail  food()	QOIPWPPP
Schatter with food()  food2	MONPUPPP
Schatter with food() and detail	UONPOPPP
Schatter with food() and food()	ROUPKPPP
Schatter with food() and food(-	POSPOPPP
Schatter with food() comma food()	OOTPOPPP
Schatter with measure  food()	VJPPPPPP
Schatter()  food()  #unit	PPPPPLTP
Schatter(-  food-)  #02	NPPPORRP
Schatter(-  food-)  #exact	QPPPRKRO
Schatter(-  food-)  food()	OMWPOPPP
Schatter(-  food-)  food(-	PNTPOPPP
Schatter(-  food-)  unknown1	VPOPLPPP
Schatter(-  food-) colon food()	MTQOOPPP
Schatter(-  food-) with detail(-	PMTPPPPP
Schatter(-  food-) with food()	NPWPMOPP
Schatter--  food-)  #unit	PPOPPMUP
Schatter--  food-)  detail(-	PNUPMPPP
Schatter--  food-)  food()	NSWPIPPP
Schatter--  food-)  food(-	PUMPNPPP
Schatter--  food-)  food2	WPOPJPPP
Schatter--  food-) comma food()	PVKPOPPP
Schatter--  food-) with detail(-	PJXPNPPP
Sdetail  #exact  food()	QYGPPPPP
Sdetail  a  chatter(-	PUMPOPPP
Sdetail  a  food()	L^IPNPPP
Sdetail  chatter  #02	MPPPPTPP
Sdetail  chatter  a	XPPPPHPP
Sdetail  chatter  detail	JOWPPPPP
Sdetail  chatter  detail(-	PNUPMPPP
Sdetail  chatter  food()	LMZOPPPP
Sdetail  chatter  food(-	MPTPPPPP
Sdetail  chatter  food2	JSSPPPPP
Sdetail  chatter  unknown2	JPVPPPPP
Sdetail  chatter  unknown3	JOSPUPPP
Sdetail  detail  food()	OMRPRPPP
Sdetail  detail  food(-	UKQOPPPP
Sdetail  food()  #03	OPPPPMUP
Sdetail  food()  detail	SQMPNPPP
Sdetail  food()  food()	PTQPLPPP
Sdetail  food()  food(-	PVNPLPPP
Sdetail  food()  measure	QPPPLRPQ
Sdetail  food()  unknown3	VROPJPPP
Sdetail  food() comma detail	OPJOZPPP
Sdetail  food() comma detail(-	PTLPPPPP
Sdetail  food() comma food()	OIPPXPPP
Sdetail  food() comma food2	NNJP[PPP
Sdetail  food() comma food3	NPLPXPPP
Sdetail  food() comma measure	PONPWNQN
Sdetail  food() comma unknown1	XPPPJPPP
Sdetail  food() with chatter	OOOPSPPP
Sdetail  food() with food()	NMRPSPPP
Sdetail  food() with unknown3	UNNPPPPP
Sdetail  food2  food()	PRSPLPPP
Sdetail  food2 comma food1	JPRPTPPP
Sdetail  measure  food()	POVPLPPP
Sdetail  unknown1  chatter	OPPSOPPP
Sdetail  unknown1  food()	ONOVOPPP
Sdetail  unknown3  food()	NPMPUPPP
Sdetail colon detail stop food()	PKPPUPPP
Sdetail comma chatter  detail	MONOXPPP
Sdetail comma detail with food()	PMMPVPPP
Sdetail comma detail() comma detail	PPMPTPPP
Sdetail comma unknown1  chatter	MPOTPPPP
Sdetail with #01  food()	PKUPPPPP
Sdetail with #exact  measure	PKVPPOPP
Sdetail with #unit  detail	PTLPPPPP
Sdetail with #unit  food()	PSMPPPPP
Sdetail with food() and detail(-	PKUPPPPP
Sdetail with food() and food()	OHTPUPPP
Sdetail with food(-  food-)	PPUPLPPP
Sdetail with unknown2  food()	UMMORPPP
Sdetail()  food() comma detail	SPIPTPPP
Sdetail()  food() with food()	PJTPSPPP
Sdetail()  food2  food()	PMMPVPPP
Sdetail(-  food-)  #02	OPPPQSNP
Sdetail(-  food-)  #03	UPPPLRMP
Sdetail(-  food-)  #exact	RPPPOLUO
Sdetail(-  food-)  #w0	QPNPPSPN
Sdetail(-  food-)  #w1	MPPPNOVP
Sdetail(-  food-)  chatter	WTNPHPPP
Sdetail(-  food-)  detail	SSTOGPPP
Sdetail(-  food-)  detail()	OLPPVPPP
Sdetail(-  food-)  figure	WOPPKPPP
Sdetail(-  food-)  food()	PYNOKPPP
Sdetail(-  food-)  food3	SPUPHPPP
Sdetail(-  food-)  unknown1	QPUPKPPP
Sdetail(-  food-) and chatter	WONPMPPP
Sdetail(-  food-) and chatter(-	PKRPTPPP
Sdetail(-  food-) and food()	QMTPNPPP
Sdetail(-  food-) colon #exact	PPPPPLUO
Sdetail(-  food-) comma #unit	PPPPPRMS
Sdetail(-  food-) comma detail()	ONNPVPPP
Sdetail(-  food-) comma detail(-	PYJPNPPP
Sdetail(-  food-) comma food3	NQMPTPPP
Sdetail(-  food-) comma measure	TPNPPNRO
Sdetail(-  food-) comma unknown2	LPVPOPPP
Sdetail(-  food-) comma unknown3	OSPPOPPP
Sdetail(-  food-) stop food()	OVMPOPPP
Sdetail(-  food-) stop unknown3	NTOPOPPP
Sdetail(-  food-) with detail(-	PUMPOPPP
Sdetail(-  food-) with food()	PTNOOOPP
Sdetail(-  food-) with unknown3	RLSPPPPP
Sdetail(-  food--  food-)	OSMPRPPP
Sdetail(-  food-- with food--	OMMOXOPO
Sdetail--  food-)  #w0	OPOPPMSR
Sdetail--  food-)  chatter	XPNPKPPP
Sdetail--  food-)  chatter(-	PUMPNPPP
Sdetail--  food-)  food()	POTPMPPP
Sdetail--  food-) comma food(-	PWKPOPPP
Senergy  #exact  food()	WIPPPPPP
Senergy  food() comma energy	OPPPPTNO
Senergy line food()  energy	OPPPPOVL
Senergy stop #exact  food()	PRNPPPPP
Sfigure  chatter  food()	HZOOPPPP
Sfigure  figure  unknown1	MPPPSPPP
Sfigure  food(-  food-)	PKPPUPPP
Sfigure  unknown1  food()	NRPPPPPP
Sfigure  unknown3  measure	LPPPPPTP
Sfood()  #01  food()	TOPPOPPP
Sfood()  #01  food3	MUOPOPPP
Sfood()  #02  detail	ONNPUPPP
Sfood()  #02  food()	URJPOPPP
Sfood()  #02  food(-	PTMPOPPP
Sfood()  #02  unknown2	XLOPOPPP
Sfood()  #02 with food(-	PRNPPPPP
Sfood()  #exact  food()	OIZPOPPP
Sfood()  #exact  food2	OMVPOPPP
Sfood()  #exact  measure	OSOPPKUP
Sfood()  #exact  unknown2	KOWPPPPP
Sfood()  #exact  unknown3	RLSPPPPP
Sfood()  #exact comma detail	NWLPPPPP
Sfood()  #exact comma food()	OLWPOPPP
Sfood()  #exact with chatter	IPWPPPPP
Sfood()  #unit  detail	ORPOOPPP
Sfood()  #unit  food()	OPTPNPPP
Sfood()  #unit  food3	UMNPPPPP
Sfood()  #unit with food()	SUIPPPPP
Sfood()  #w1  food3	KPUPPPPP
Sfood()  #w1  unknown3	ULOPPPPP
Sfood()  #w2  unknown3	SLNPTPPP
Sfood()  a  chatter	LPPPTPPP
Sfood()  chatter  #0/00	RPPPPPJU
Sfood()  chatter  #unit	RPPPPMMT
Sfood()  chatter  #w2	SOPPPQLP
Sfood()  chatter  #w3	NPPPPOTP
Sfood()  chatter  aunit	WPPPPMLR
Sfood()  chatter  detail(-	PLWPNPPP
Sfood()  chatter  energy	PPPPPPRO
Sfood()  chatter  food()	TKUMPPPP
Sfood()  chatter comma food()	VMNPOPPP
Sfood()  chatter comma food3	LWOPOPPP
Sfood()  chatter with food()	MJ\\OOPOO
Sfood()  chatter with food(-	PNUPOPPP
Sfood()  chatter with food2	NPUPMPPP
Sfood()  chatter with food3	LMYPOPPP
Sfood()  chatter with unknown3	KPVPPPPP
Sfood()  detail  #w0	MPVPPMOQ
Sfood()  detail  food()	TLHOYPPP
Sfood()  detail  food(-	PLQPTPPP
Sfood()  detail  measure	PPQPLPUN
Sfood()  detail  unknown3	VPNPLPPP
Sfood()  detail and detail	PPMPSPPP
Sfood()  detail with detail(-	PLUPPPPP
Sfood()  detail with food()	MPUPNPPP
Sfood()  detail with food(-	PJXPOPPP
Sfood()  detail with unknown3	IPWPPPPP
Sfood()  detail() and detail	NPLPVPPP
Sfood()  detail(-  food-)	RRLPRPPP
Sfood()  energy comma food()	NVNPOPPP
Sfood()  food()  #01	OPPPPUMP
Sfood()  food()  #exact	OPPPOKTS
Sfood()  food()  #unit	OPOPOYIQ
Sfood()  food()  #w0	NPMPNUSO
Sfood()  food()  a	OPPPLVPP
Sfood()  food()  chatter	UQNPLPPP
Sfood()  food()  chatter(-	QWOPJPPP
Sfood()  food()  detail()	NTVPJPPP
Sfood()  food()  detail(-	PTQPMPPP
Sfood()  food()  energy	PPSPPPJT
Sfood()  food()  food()	NXXODPOP
Sfood()  food()  food(-	PVRPIPPP
Sfood()  food()  food2	RRUPHPPP
Sfood()  food()  food3	NRVPKPPP
Sfood()  food()  measure	NQNPPULS
Sfood()  food()  seller	VOOPMPPP
Sfood()  food()  unknown1	VPOPMPPP
Sfood()  food()  unknown3	MRVOMPPP
Sfood()  food() and a	IPPPPXPP
Sfood()  food() and chatter	KPSPRPPP
Sfood()  food() and detail	LPUPOPPP
Sfood()  food() and food()	QLOPUPPP
Sfood()  food() colon food()	PVKPPPPP
Sfood()  food() comma detail	NOQPRPPP
Sfood()  food() comma food()	OPKPVPPP
Sfood()  food() comma measure	MPWPPONO
Sfood()  food() with a	HPPPOZPP
Sfood()  food() with detail	SMTPMPPP
Sfood()  food() with detail(-	PMSPPPPP
Sfood()  food() with food()	OKOPXPPP
Sfood()  food() with unknown3	ZJMPOPPP
Sfood()  food(-  food-)	PUUPGPPP
Sfood()  food1  detail	PPUPKPPP
Sfood()  food1  food()	RNLPTPPP
Sfood()  food2  #unit	PPPPPMTP
Sfood()  food2  chatter	UPOPLPPP
Sfood()  food2  food()	PQTPLPPP
Sfood()  food2  food2	ROOPPPPP
Sfood()  food2 comma detail	OPYPHPPP
Sfood()  food2 with a	KPPPPVPP
Sfood()  food3  chatter	VPPPKPPP
Sfood()  food3  food()	OSYPFPPP
Sfood()  food3  food(-	PVQPIPPP
Sfood()  food3  food3	ORLPTPPP
Sfood()  measure  #02	NPPPUNPP
Sfood()  measure  chatter	UPOPLPPP
Sfood()  measure  detail	PQQSKPPP
Sfood()  measure  food()	OUNPOPPP
Sfood()  measure  food2	OPUPLPPP
Sfood()  measure  measure()	OOOPMPST
Sfood()  measure  unknown3	MPNPVPPP
Sfood()  measure and food()	PNTPOPPP
Sfood()  measure comma food2	NPUPMPPP
Sfood()  measure()  food()	QQSPKPPP
Sfood()  unknown1  #01	QPPPWMLP
Sfood()  unknown1  detail	KPPUPPPP
Sfood()  unknown1  detail(-	PNLVPPPP
Sfood()  unknown1  food()	MMK]OPPP
Sfood()  unknown1  food(-	OMMWOPPP
Sfood()  unknown1  food2	JPPWPPPP
Sfood()  unknown1  food3	LPOUPPPP
Sfood()  unknown1  unknown3	LPOVPPPP
Sfood()  unknown1 with food()	LLXPPPPP
Sfood()  unknown2  food()	PLLXQPPP
Sfood()  unknown2 with detail(-	PKVPPPPP
Sfood()  unknown2 with food()	OMUPOPPP
Sfood()  unknown2 with food(-	PKVPPPPP
Sfood()  unknown3  food()	MQQROPPP
Sfood()  unknown3  measure	PPOPWPJP
Sfood()  unknown3  unknown3	URPPJPPP
Sfood()  unknown3 with detail(-	PLTPPPPP
Sfood()  unknown3 with food()	NOTPOPPP
Sfood() and #02  food()	OKWPPPPP
Sfood() and #exact  food()	PHXPPPPP
Sfood() and #exact  food(-	PFZPPPPP
Sfood() and #unit  food()	OORPPPPP
Sfood() and #w0  food()	PMTPOPPP
Sfood() and #w1  food()	OXJPPPPP
Sfood() and #w2  food2	VKPPPPPP
Sfood() and a  chatter(-	PTMPPPPP
Sfood() and a  food()	JSTPOPPP
Sfood() and a  food(-	PULPOPPP
Sfood() and a  unknown2	KTRPPPPP
Sfood() and aunit  food()	NPTPOPPP
Sfood() and chatter  food()	H[LNRPPP
Sfood() and chatter  food(-	NVMPPPPP
Sfood() and chatter with food()	OKVPOPPP
Sfood() and detail with food()	ONUPOPPP
Sfood() and detail() stop food(-	PLPPTPPP
Sfood() and detail() stop unknown1	MPPPTPPP
Sfood() and food()  #exact	PPPPPPKV
Sfood() and food()  #w0	OPOPOOWM
Sfood() and food()  chatter	LOOPWPPP
Sfood() and food()  detail	TNJPTPPP
Sfood() and food()  detail(-	PIOPWPPP
Sfood() and food()  energy	PPPPPPF[
Sfood() and food()  food()	TBEPePPP
Sfood() and food()  food(-	PHNP[PPP
Sfood() and food()  food2	POKPVPPP
Sfood() and food()  food3	OOJPYPPP
Sfood() and food()  measure	OPNPUOMS
Sfood() and food() comma #exact	PPPPPQKU
Sfood() and food() comma #unit	PPPPPQJV
Sfood() and food() comma chatter	SPLPSPPP
Sfood() and food() comma detail	OPHPZPPP
Sfood() and food() comma detail(-	PYHPPPPP
Sfood() and food() comma food()	Q^>PTPPP
Sfood() and food() comma food(-	PXFPSPPP
Sfood() and food() line food()	PVKPOPPP
Sfood() and food() with food()	QKNPWPPP
Sfood() and food() with food(-	PKMPYPPP
Sfood() and food(-  food-)	PNKPWPPP
Sfood() and food(- and food-)	OOHPZPPP
Sfood() and food2  food()	NNMOWPPP
Sfood() and food3  food()	PPLPUPPP
Sfood() and measure  food()	KWNPPPPP
Sfood() colon chatter  #exact	LPPPPNWP
Sfood() colon chatter  #w0	PPPPPPLU
Sfood() colon detail  food()	MLWOQPPP
Sfood() colon food()  food2	ONUPMPPP
Sfood() colon food() stop detail	NNUPOPPP
Sfood() comma #02  food()	RKTPPPPP
Sfood() comma #exact  detail(-	PQPPOPPP
Sfood() comma #unit  food(-	PLTPPPPP
Sfood() comma #w0  food()	NOTPPPPP
Sfood() comma a  food()	LKZPPPPP
Sfood() comma aunit  food()	PPQPPPPP
Sfood() comma chatter  #w0	QPOPPNJX
Sfood() comma chatter  #w3	JPPPPPVP
Sfood() comma chatter  detail	NPMOVPPP
Sfood() comma chatter  food(-	JVRPOPPP
Sfood() comma chatter with food()	NLJP\\PPP
Sfood() comma detail  food()	QOMOUPPP
Sfood() comma detail and detail()	VMKPSPPP
Sfood() comma detail comma detail	NOVPMPPP
Sfood() comma detail with food()	OLKP[PPP
Sfood() comma detail with food(-	PNMPUPPP
Sfood() comma food()  #unit	PPPPPOSP
Sfood() comma food()  aunit	PPPPPMTP
Sfood() comma food()  energy	PPPPPPRN
Sfood() comma food()  food()	PQCP\\PPP
Sfood() comma food()  food2	OPLPVPPP
Sfood() comma food()  measure	PPRPLOUN
Sfood() comma food() and a	TPPPPLPP
Sfood() comma food() and chatter	KSSPOPPP
Sfood() comma food() and detail	MLRPVPPP
Sfood() comma food() and food()	OJTPUPPP
Sfood() comma food() colon food()	PPNPSPPP
Sfood() comma food() comma chatter	KOSPTPPP
Sfood() comma food() comma detail(-	PKVPPPPP
Sfood() comma food() comma food()	PDUOYOOO
Sfood() comma food() comma food(-	PJSPSPPP
Sfood() comma food() stop food()	PUMPOPPP
Sfood() comma food() with detail	NOQPSPPP
Sfood() comma food() with food()	OPLPUPPP
Sfood() comma food(-  food-)	LOOPXPPP
Sfood() comma food2  chatter	TPOPMPPP
Sfood() comma food2  food()	RNJPVPPP
Sfood() comma food3  food()	LPUOPPPP
Sfood() comma food3  food3	OPLPUPPP
Sfood() comma measure  measure	PPOPNPNU
Sfood() comma unknown1  chatter	PPPMRPPP
Sfood() comma unknown2  detail	MPMPWPPP
Sfood() comma unknown2  food()	KPMWQPPP
Sfood() line food()  food()	PTNPNPPP
Sfood() line food() line food()	OKXPOPPP
Sfood() stop #01  food()	SSMPNPPP
Sfood() stop #exact  food()	PTLPPPPP
Sfood() stop a  detail	MVNPOPPP
Sfood() stop chatter  food()	MTOPPPPP
Sfood() stop detail  a	KPPPPUQP
Sfood() stop detail  aunit	MOPPPNWP
Sfood() stop detail and detail	MPVPNPPP
Sfood() with #01  food(-	PNRPPPPP
Sfood() with #03  food()	PVKPPPPP
Sfood() with #unit  detail	OMTPOPPP
Sfood() with a  detail(-	PLTPOPPP
Sfood() with a  food()	MPRPQPPP
Sfood() with a  food(-	OMUPOPPP
Sfood() with asize  food()	OLWOOPPP
Sfood() with aunit  detail	KUPPPPPP
Sfood() with chatter  food()	JWOPQPPP
Sfood() with chatter  measure	SPPPPPNP
Sfood() with chatter comma food()	VNMPPPPP
Sfood() with detail  detail	OPMPTPPP
Sfood() with detail  food()	MVHOVPPP
Sfood() with detail  food(-	PRHPVPPP
Sfood() with detail()  food()	POMPUPPP
Sfood() with food()  #exact	PPPPPPFZ
Sfood() with food()  energy	PPPPPPJV
Sfood() with food()  food()	OPRPQPPP
Sfood() with food()  food(-	PNLPUPPP
Sfood() with food()  food2	QOKPUPPP
Sfood() with food()  measure	OPOPTRJR
Sfood() with food() and food()	PQSPMPPP
Sfood() with food() and food2	UNPPNPPP
Sfood() with food() comma detail	JRQPSPPP
Sfood() with food2  food()	ONLPWPPP
Sfood() with food2 and food()	RKPPTPPP
Sfood() with food2 comma detail	PPKPUPPP
Sfood() with food3  food3	NPUPMPPP
Sfood() with measure  food()	PRIPVPPP
Sfood() with unknown2  food()	PPLPUPPP
Sfood() with unknown3  food()	PNLPVPPP
Sfood(-  food-)  #02	PPPPNOTP
Sfood(-  food-)  #02size	PPPPNMUP
Sfood(-  food-)  #03	SPPPMMTP
Sfood(-  food-)  #04	TPOPLNSP
Sfood(-  food-)  a	MPPPPUNP
Sfood(-  food-)  aunit	NPPPONUP
Sfood(-  food-)  chatter	WPROJOOO
Sfood(-  food-)  chatter(-	SSQPJPPP
Sfood(-  food-)  detail	VQPPLPOO
Sfood(-  food-)  detail()	ORWPIPPP
Sfood(-  food-)  detail(-	PXKPNPPP
Sfood(-  food-)  food()	PUTOIPOP
Sfood(-  food-)  food(-	PSQPMPPP
Sfood(-  food-)  food1	UQNPNPOP
Sfood(-  food-)  food2	TQSOJPPP
Sfood(-  food-)  food3	UTPPHPPP
Sfood(-  food-)  measure	RPQOMOSO
Sfood(-  food-)  milk(-	PKOPVPPP
Sfood(-  food-)  unknown1	[OOPHPPP
Sfood(-  food-)  unknown2	\\RPODPOO
Sfood(-  food-)  unknown3	XOPOKPOP
Sfood(-  food-) and detail	PSTPJPPP
Sfood(-  food-) and detail(-	PXMPLPPP
Sfood(-  food-) and food()	QXMOLPPP
Sfood(-  food-) and food(-	OWOPLOPP
Sfood(-  food-) and food2	NURPLPPP
Sfood(-  food-) and food3	OOUPNPPP
Sfood(-  food-) colon chatter	XPKPOPPP
Sfood(-  food-) colon detail	MNVPOPPP
Sfood(-  food-) colon energy	PPPPPPVK
Sfood(-  food-) colon food()	PNVPMPPP
Sfood(-  food-) colon food3	OOTPNPPP
Sfood(-  food-) comma #exact	PPPPPUNN
Sfood(-  food-) comma #unit	OOOPONSR
Sfood(-  food-) comma #w2	OOPPPMVO
Sfood(-  food-) comma chatter	QOVOMOOO
Sfood(-  food-) comma detail	NOYPKPPP
Sfood(-  food-) comma food()	PSTOLOOP
Sfood(-  food-) comma food(-	PSSPMPPP
Sfood(-  food-) comma food1	VOOPNPPP
Sfood(-  food-) comma food2	ONXPLPPP
Sfood(-  food-) comma food3	NQRPPPOP
Sfood(-  food-) line #02	TPPPPNNP
Sfood(-  food-) stop detail	TPOPNPPP
Sfood(-  food-) stop unknown3	MTPPPPPP
Sfood(-  food-) with #exact	PPPPPTMP
Sfood(-  food-) with #unit	QPOPPVKP
Sfood(-  food-) with aunit	POOPPSOP
Sfood(-  food-) with chatter(-	PUNPOOPP
Sfood(-  food-) with food()	SSQOLOOO
Sfood(-  food-) with food3	WLQPNPPP
Sfood(-  food-) with unknown2	ZOKPMPOP
Sfood(-  food-) with unknown3	SLTOOOOO
Sfood(-  food--  detail--	POLPUPPP
Sfood(-  food--  food--	QUQPIPPP
Sfood(-  food-- with food--	OVOPNOPP
Sfood(-  measure-)  food()	PPTPLPPP
Sfood(- and food-)  food()	PLLPXPPP
Sfood(- and food-)  food(-	PJPPWPPP
Sfood(- and food-) and food()	PNPPSPPP
Sfood(- and food-) comma food()	TPNPOPPP
Sfood(- and food-) with detail(-	PWKPOPPP
Sfood(- with food-)  food()	PRRPLPPP
Sfood-)  #01  food()	QYHPOPPP
Sfood-)  #01  food(-	PVMPNPPP
Sfood-)  #01  food1	WMOPNPPP
Sfood-)  #01  food2	NUNPPPPP
Sfood-)  #02  detail	OVLPOPPP
Sfood-)  #02  food(-	PVLPOPPP
Sfood-)  #02  food3	OIUPRPPP
Sfood-)  #02  unknown3	KSMPUPPP
Sfood-)  #02 comma food()	PLTPPPPP
Sfood-)  #02 with detail	PUKPPPPP
Sfood-)  #exact  chatter	UNOPOPPP
Sfood-)  #exact  detail	ONRSOPPP
Sfood-)  #exact  food(-	P[HPNPPP
Sfood-)  #exact  food2	LMXPPPPP
Sfood-)  #exact comma detail(-	PVLPOPPP
Sfood-)  #exact comma food()	OVMPPPPP
Sfood-)  #exact comma food(-	OWLPOPPP
Sfood-)  #exact comma unknown3	MUOPPPPP
Sfood-)  #exact line food3	VMNPOPPP
Sfood-)  #unit  detail(-	PTMPPPPP
Sfood-)  #unit  food()	NYMPNPPP
Sfood-)  #unit comma detail	UONPNPPP
Sfood-)  #unit with detail(-	PLTPPPPP
Sfood-)  #w0  food()	QMOPTPPP
Sfood-)  #x2  food()	ONUPOPPP
Sfood-)  asize  #w1	VPPPPOLP
Sfood-)  chatter  #02	QPPPPVJP
Sfood-)  chatter  #04	JPPPPPVP
Sfood-)  chatter  #unit	MPPPPVLR
Sfood-)  chatter  #w0	NPOPPMUQ
Sfood-)  chatter  #w3	VPPPPPKP
Sfood-)  chatter  #w4	TOPPPOOP
Sfood-)  chatter  chatter	WPOOLPPP
Sfood-)  chatter  energy	MPPPPPWL
Sfood-)  chatter  food()	VNOMQPPP
Sfood-)  chatter  food3	WNMOPPOO
Sfood-)  chatter  seller	SOOPPPOP
Sfood-)  chatter  unknown3	[OKNOPOP
Sfood-)  chatter with food()	LTTONOOO
Sfood-)  chatter with food2	KTSPOPPP
Sfood-)  detail  #w1	UPPPPPKP
Sfood-)  detail  food()	PNJOXPPP
Sfood-)  detail  food2	OPMPTPPP
Sfood-)  detail  food3	SSNPLPPP
Sfood-)  detail  unknown3	QPWPGPPP
Sfood-)  detail with detail	LRTPNPPP
Sfood-)  detail with food()	OJZPNPPP
Sfood-)  detail(-  food-)	PNMPUPPP
Sfood-)  energy  food()	MTMPSPPP
Sfood-)  figure  chatter	LPOPUPPP
Sfood-)  food()  #01	PPPPPUKP
Sfood-)  food()  #02	PPPPOVKP
Sfood-)  food()  detail	PYGPPPPP
Sfood-)  food()  detail()	OXPPIPPP
Sfood-)  food()  detail(-	PZNPIPPP
Sfood-)  food()  food()	O]PPEPPP
Sfood-)  food()  food(-	P]NPFPPP
Sfood-)  food()  food3	OTPPNPPP
Sfood-)  food()  measure	PPRPTPMO
Sfood-)  food()  measure(-	PTRPKPPP
Sfood-)  food()  unknown3	KXSOLPPP
Sfood-)  food() comma detail	MPMRTPPP
Sfood-)  food() comma unknown1	LPPPTPPP
Sfood-)  food() line food()	PUKPPPPP
Sfood-)  food() with detail	RMSPOPPP
Sfood-)  food() with food(-	PUKPPPPP
Sfood-)  food(-  food-)	PXKPNPPP
Sfood-)  food(- and food-)	ONNPVPPP
Sfood-)  food1  food()	PMWPLPPP
Sfood-)  food1  food(-	POXPIPPP
Sfood-)  food1 with detail(-	PKUPPPPP
Sfood-)  food1 with food()	ONTPOPPP
Sfood-)  food2 comma detail	OPJOXPPP
Sfood-)  food2 with food()	OKWPOPPP
Sfood-)  food3  chatter	KPPPUPPP
Sfood-)  food3  food3	RSKPQPPP
Sfood-)  measure  chatter	WPOPJPPP
Sfood-)  measure  detail	NOXOLPPP
Sfood-)  measure  measure	LOOPOPWP
Sfood-)  unknown1  #02	LPPPPTPP
Sfood-)  unknown1  detail(-	NNMVPPPP
Sfood-)  unknown1  food()	INK^QPPP
Sfood-)  unknown1  food(-	OOMUPPPP
Sfood-)  unknown1  food2	LPOWOPPP
Sfood-)  unknown1  food3	IPOXPPPP
Sfood-)  unknown2  chatter	KPPRTPPP
Sfood-)  unknown2  food()	LPKWRPPP
Sfood-)  unknown2  food(-	PLVPOPPP
Sfood-)  unknown2 with food3	NMVPOPPP
Sfood-)  unknown3  food3	RPJPUPPP
Sfood-) and #01  food()	PSMPPPPP
Sfood-) and #exact  detail(-	SMQPPPPP
Sfood-) and #w0  food()	PXLPNPPP
Sfood-) and a  food2	TNOPPPPP
Sfood-) and a  unknown2	PQPPPPPP
Sfood-) and aunit  food()	MUPPOPPP
Sfood-) and chatter  #unit	PPPPPQLT
Sfood-) and chatter  #w0	LPPPPRVL
Sfood-) and chatter  food()	JWPOPPPP
Sfood-) and food()  chatter	TPOPMPPP
Sfood-) and food()  detail	UOJPQPPP
Sfood-) and food()  food()	PGMP]PPP
Sfood-) and food()  food(-	PIOPXPPP
Sfood-) and food() with a	QPPPWHPP
Sfood-) colon #01  food()	PLTPPPPP
Sfood-) colon #exact  food()	PLTPPPPP
Sfood-) colon #unit  food()	PLTPPPPP
Sfood-) colon food()  food()	RNTPLPPP
Sfood-) comma #02  food()	QMSPPPPP
Sfood-) comma #exact  food()	P\\GPNPPP
Sfood-) comma #exact  food(-	PXJPOPPP
Sfood-) comma #exact with chatter	TONPPPPP
Sfood-) comma chatter  #0/00	NPOPPPXK
Sfood-) comma chatter  #03	JPPPPPSS
Sfood-) comma chatter  #unit	QPPPPMWL
Sfood-) comma chatter  #w0	PPOPPPWK
Sfood-) comma chatter  #w1	KPPPPOVP
Sfood-) comma chatter  chatter	KPOOWPPP
Sfood-) comma chatter  detail	JQPPWPPP
Sfood-) comma chatter  food()	KSTNPPPP
Sfood-) comma chatter  measure	MPNPQPTP
Sfood-) comma chatter  measure()	UPPPNPOO
Sfood-) comma detail  detail	PPNPSPPP
Sfood-) comma detail  food()	OOLPVPPP
Sfood-) comma detail colon detail	OPMPTPPP
Sfood-) comma detail comma detail	MOKQYPPP
Sfood-) comma detail comma measure	OPQPSPOO
Sfood-) comma detail with food()	PNLPXPPP
Sfood-) comma detail with measure(-	PNMPUPPP
Sfood-) comma food()  detail	NPOPUPPP
Sfood-) comma food()  food()	PNMPVPPP
Sfood-) comma food() and detail	TQKPPPPP
Sfood-) comma food() comma detail()	POTPOPPP
Sfood-) comma food() with a	VPPPPJPP
Sfood-) comma food() with food()	PJRPTPPP
Sfood-) comma food(-  food-)	ONLPWPPP
Sfood-) comma food(- with food-)	PLMPXPPP
Sfood-) comma food(- with food--	PMOPUPPP
Sfood-) comma measure  food(-	PTMPPPPP
Sfood-) comma unknown1  chatter	KPROTPPP
Sfood-) comma unknown1  food()	QPOMUPPP
Sfood-) comma unknown2  detail	PPPLTPPP
Sfood-) line #02  food()	PSMPPPPP
Sfood-) line #exact  food()	OVKPPPPP
Sfood-) line #w0  food()	PSMPPPPP
Sfood-) line chatter  food()	JWOPPPPP
Sfood-) line food()  food()	PMPPSPPP
Sfood-) line food(- and food-)	PLOPVPPP
Sfood-) line food(- with food-)	ONMPVPPP
Sfood-) stop #exact  food()	PWJPPPPP
Sfood-) stop #exact  food(-	PUKPPPPP
Sfood-) stop chatter  #w0	MPPPPMXN
Sfood-) stop detail  a	IPPPPUSP
Sfood-) stop detail  aunit	OPPPPSOP
Sfood-) with #01  food()	PGYPPPPP
Sfood-) with #03  food()	PJVPPPPP
Sfood-) with #exact  detail(-	PJVPPPPP
Sfood-) with #exact  food()	QHWPPPPP
Sfood-) with #exact  food(-	PJWPPPPP
Sfood-) with #unit  detail	UNPPNPPP
Sfood-) with #unit  food2	OMVPOPPP
Sfood-) with a  food(-	TRKPPPPP
Sfood-) with aunit  detail	MWNPOPPP
Sfood-) with chatter comma food()	MOUPPPPP
Sfood-) with detail  detail(-	PSKPSPPP
Sfood-) with detail  food()	MUEOZPPP
Sfood-) with detail  food(-	NVLOQPPP
Sfood-) with detail  food2	JXNPPPPP
Sfood-) with food()  detail	SNUQJPPP
Sfood-) with food()  food()	PHUPTPPP
Sfood-) with food() and detail	TTIPPPPP
Sfood-) with food() and food2	NQVPKPPP
Sfood-) with food() comma #w0	NPPPPPNU
Sfood-) with food() comma chatter	XPLPMPPP
Sfood-) with food() comma detail	OOLPVPPP
Sfood-) with food() comma food(-	PMPPRPPP
Sfood-) with food() with a	KPPPPUPP
Sfood-) with food(-  food-)	POMPUPPP
Sfood-) with food(- and food-)	PQRPNPPP
Sfood-) with food2 with food()	PSHPUPPP
Sfood-) with measure  food(-	PTLPPPPP
Sfood-) with unknown3 with food()	PUKPPPPP
Sfood--  food-)  #04	OPSPQPMP
Sfood--  food-)  #05	VOOPNPNP
Sfood--  food-)  chatter	WQTPEPPP
Sfood--  food-)  detail	QQVRHPPP
Sfood--  food-)  detail(-	PPWPIPPP
Sfood--  food-)  food()	QNWPJPPP
Sfood--  food-)  food(-	QVPPIPPP
Sfood--  food-)  food2	XNMPNPPP
Sfood--  food-)  food3	RRTPHPPP
Sfood--  food-)  measure	LOTPKQUO
Sfood--  food-)  unknown1	WPMPMPPP
Sfood--  food-)  unknown2	YOOPJPPP
Sfood--  food-)  unknown3	QUPPKPPP
Sfood--  food-) and food()	OTRPKPPP
Sfood--  food-) and food(-	PRPPOPPP
Sfood--  food-) colon #exact	PPPPPNRP
Sfood--  food-) colon food1	MPVPMPPP
Sfood--  food-) comma #exact	PPPPPVLO
Sfood--  food-) comma #w1	WPPPPKOP
Sfood--  food-) comma chatter	YOKPNPPP
Sfood--  food-) comma food()	PURPJPPP
Sfood--  food-) comma measure	NPRPNNUP
Sfood--  food-) comma unknown1	UPPPLPPP
Sfood--  food-) comma unknown3	NUOPOPPP
Sfood--  food-) with chatter	WOMPMPPP
Sfood--  food-) with detail	SQPPLPPP
Sfood--  food-) with detail(-	PKUPQPPP
Sfood--  food-) with food()	ONTPPPPP
Sfood--  food-) with food1	NOVPNPPP
Sfood--  food-) with food2	NQVPLPPP
Sfood--  food-) with measure	UPQPNMPP
Sfood--  food-) with unknown3	TQLPPPPP
Sfood--  food--  food-)	SNSPLPPP
Sfood-- and food-)  food()	PSLPQPPP
Sfood-- with food-- and food-)	PKPPUPPP
Sfood1  chatter  detail()	KSSPOPPP
Sfood1  chatter  food()	RJUQMPPP
Sfood1  food()  detail	TPPPMPPP
Sfood2  #w1  energy	PPPPVOKP
Sfood2  chatter  detail	RPLPRPPP
Sfood2  chatter  detail(-	WJNPPPPP
Sfood2  chatter  food()	QOPPPPPP
Sfood2  chatter with food()	RSLPPPPP
Sfood2  food()  detail	STNPKPPP
Sfood2  food()  food()	QLTPOPPP
Sfood2  food()  food2	OOXPJPPP
Sfood2  food()  food3	PWNPLPPP
Sfood2  food() and food()	PIPPWPPP
Sfood2  food() comma detail	POKPUPPP
Sfood2  food() comma unknown1	MPPPSPPP
Sfood2  food(-  food-)	POUPLPPP
Sfood2  food2  food()	POXPIPPP
Sfood2  measure  chatter	MPPPSPPP
Sfood2  measure  food()	POXPIPPP
Sfood2 and food()  food()	PLNPVPPP
Sfood2 comma food() comma detail	PPLPUPPP
Sfood3  #exact  food()	PVJPPPPP
Sfood3  chatter with food()	OTMPPPPP
Sfood3  food()  #02	PPPPPULP
Sfood3  food()  food()	QSQPLPPP
Sfood3  food()  food(-	PPSPMPPP
Sfood3  food()  unknown3	XOMPLPPP
Sfood3  food() comma food()	PNMPUPPP
Sfood3  food() with food()	QKSPRPPP
Sfood3  food2  food()	PPWPJPPP
Sfood3  food3  food()	RQLPPPPP
Sfood3  measure()  food()	POVPKPPP
Sfood3  unknown1  chatter	MPPPTPPP
Sfood3 and food()  food()	PJPPWPPP
Smeasure  chatter  food()	ROLRQPPP
Smeasure  chatter with food(-	PMUPPPPP
Smeasure  detail with food()	PSNPOPPP
Smeasure  food()  food(-	PTSPJPPP
Smeasure  food() comma food()	ONTPPPPP
Smeasure  food() with food()	NNXPMPPP
Smeasure  food() with food2	OOUPNPPP
Smeasure  food(- with food-)	NNMPXPPP
Smeasure  measure  food()	PRKPSPPP
Smeasure  measure()  detail	OVKPPPPP
Smeasure() with #exact  food(-	PKUPPPPP
Smeasure(-  food-)  #01	PPPPPTLP
Smeasure(-  food-)  detail	LPWPNPPP
Smeasure(-  food-)  detail(-	PRTPKPPP
Smeasure(-  food-)  food()	OKVPPPPP
Smeasure(-  food-)  food(-	PRKPSPPP
Smeasure(-  food-)  measure	PPOPJRUP
Smeasure--  food-)  food()	PQSPKPPP
Smeasure--  food-) comma food(-	PROPPPPP
Smeasure--  food-) with food()	PHUPSPPP
Smilk(-  food-)  chatter	ROOPOPPP
Smilk(-  food-)  food()	PUMPNPPP
Smilk(-  milk-)  food(-	PMPPTPPP
Sseller  #04  chatter	LPSPQPPP
Sseller  #unit  detail	NNTPOPPP
Sseller  detail  detail	PMOPSPPP
Sseller  food()  chatter	NPUPMPPP
Sseller  food()  detail	MMTPRPPP
Sseller  food()  detail(-	PMMPVPPP
Sseller  food()  food()	PGTPVPPP
Sseller  food()  food(-	PJSPTPPP
Sseller  food()  food3	NOOPUPPP
Sseller  food()  measure	PPQPNOSP
Sseller  food()  unknown1	IPXPOPPP
Sseller  food()  unknown2	JPPPVPPP
Sseller  food()  unknown3	UOOPNPPP
Sseller  food() and food()	PLOPUPPP
Sseller  food3  detail	OPLPUPPP
Sseller  food3  food(-	PTNPNPPP
Sseller  food3 colon #01	PPPPTMPP
Sseller  unknown1 stop #01	OPPPUMOP
Sseller  unknown1 stop detail(-	PLPPUPPP
Sseller  unknown3  detail	PPVPKPPP
Sseller  unknown3  food()	PLOPVPPP
Sseller()  unknown1  #02	PPPPTNMP
Sseller(-  food-)  food()	NQSPNPPP
Sseller(-  food-) comma detail(-	PSNPOPPP
Sunknown1  #02  food()	PLSPQPPP
Sunknown1  a  food()	XIOPPPPP
Sunknown1  chatter  #w0	RPNPPPMS
Sunknown1  chatter  #w1	LPPPPPUP
Sunknown1  chatter  a	XPPPPIPP
Sunknown1  chatter  food()	TLNTPPPP
Sunknown1  chatter  food(-	VJPPPPPP
Sunknown1  chatter  measure	UPPPOLPP
Sunknown1  detail  chatter	UPPPKPPP
Sunknown1  food()  detail	QOIWOPPP
Sunknown1  food()  unknown3	MOOOVPPP
Sunknown1  food() and food()	RJKXQPPP
Sunknown1  food() and food(-	PNOVNPPP
Sunknown1  food() comma food()	OVNONPPP
Sunknown1  unknown1  #exact	LPPPPTPP
Sunknown1  unknown1  food()	VROIPPPP
Sunknown1  unknown3  food()	KNOUSPPP
Sunknown2  #exact  detail	TKRPOPPP
Sunknown2  a  detail	UKPPPPPP
Sunknown2  a  food2	ULPPPPPP
Sunknown2  chatter  #exact	LPPPPUPP
Sunknown2  chatter  #unit	OOPPPVNP
Sunknown2  chatter  detail	WNMPOPPP
Sunknown2  chatter  detail(-	TLPPPPPP
Sunknown2  chatter  food()	VGRQQPPP
Sunknown2  chatter  food(-	WLPPMPPP
Sunknown2  detail()  food()	NTPOPPPP
Sunknown2  food()  food()	ONWPLPPP
Sunknown2  food()  measure	QPOPVMNP
Sunknown2  food() comma detail	TNQPMPPP
Sunknown2 with food() and detail	UPKPPPPP
Sunknown3  #04  food()	LTPPPPPP
Sunknown3  #exact  detail(-	PVMPNPPP
Sunknown3  #unit  food()	NMUPPPPP
Sunknown3  a  food()	VOKPPPPP
Sunknown3  chatter  a	SPPPPMPP
Sunknown3  chatter  asize	VPPPPJPP
Sunknown3  chatter  food()	SINWOPPP
Sunknown3  chatter  food(-	VJPPPPPP
Sunknown3  chatter with food()	NWLPPPPP
Sunknown3  detail  food()	NPMPUPPP
Sunknown3  food()  #02	PPPPPJVP
Sunknown3  food()  #exact	PPPPPVJP
Sunknown3  food()  detail	UPQQJPPP
Sunknown3  food()  food()	NRSPNPPP
Sunknown3  food()  measure	PPSPLOSP
Sunknown3  food()  unknown1	MPPPSPPP
Sunknown3  food()  unknown3	ULQPPPPP
Sunknown3  food() with food()	NVMPOPPP
Sunknown3  food(-  food-)	ROWPGPPP
Sunknown3  food3  food(-	TJOPRPPP
Sunknown3  measure  food()	TKQRNPPP
Sunknown3  unknown1 with food()	WMMOPPPP
Sunknown3  unknown3  food()	VINPRPPP
Sunknown3 comma #exact  food()	PSMPPPPP
T #0,02  food() ^ ^	NLPPPWPP
T #0.02  food() ^ ^	MMPPPVPP
T #0/00  chatter  chatter	UOPPPMPP
T #0/00  food() ^ ^	NMPPO[LP
T #0/00 ^ ^ ^ ^	NOOOOOTS
T #01  detail  food()	OPPPPTMP
T #01  detail(-  food-)	OPPPPVKP
T #01  detail(-  food--	PPPPPSMP
T #01  food()  #unit	SPPPPRKP
T #01  food()  #w0	PPPPPTLP
T #01  food() ^ ^	OPPPOVMP
T #01  food(-  food-)	NOPPQUNP
T #01 comma #02  food()	LOPPPVOP
T #01 stop food()  #exact	TPPPPLPP
T #01 stop food() line #02	SOPPPMPP
T #01 stop food(-  food-)	UOPPPLPP
T #02  chatter  #01	SPPPPPMP
T #02  chatter  #03	JPPPPOWP
T #02  chatter  #05	UPPPOPKP
T #02  chatter  food()	LSPPPTNP
T #02  chatter  food(-	OPPPQTLP
T #02  chatter ^ ^	WPPPONMP
T #02  detail  detail	OPPPUQKP
T #02  detail  food()	LPPPRSOP
T #02  detail(-  food-)	MOPPOVOP
T #02  figure  chatter	MPPPOPTP
T #02  food()  #exact	POPPOMUP
T #02  food()  a	PPPPPUKP
T #02  food()  chatter	TOPPPONP
T #02  food()  detail(-	PPPPPKUP
T #02  food()  food(-	NRPPOULP
T #02  food() ^ ^	NOPPPUNP
T #02  food() and a	LPPPSVKP
T #02  food() with food()	LPPPPXMP
T #02  food2  chatter	VOPPPNMP
T #02  food2  food(-	P\\PPPDPP
T #02  food2  unknown3	MOPPPTPP
T #02  food3 stop food3	TPPPPLPP
T #02  unknown1  chatter	TPPPPNNP
T #02  unknown3  chatter	TPPPPOMP
T #02  unknown3  food(-	UPPPPKPP
T #02  unknown3 ^ ^	KPRPQVLP
T #02 stop chatter  chatter	TPPPPPMP
T #02 stop food() ^ ^	VPPPPOLP
T #02 with food() ^ ^	NPPPPNTP
T #03  chatter  chatter	WPPPOJPP
T #03  chatter  food(-	VOPPPKPP
T #03  food()  #01	OPPPPUMP
T #03  food() and #02	MPPPPUOP
T #03  food() and a	MPPPPSPP
T #03  unknown3  unknown2	VOPPPLPP
T #04  food() ^ ^	LMRPNXPP
T #04  food1  chatter	TNPPPNPP
T #04  food2  food()	LWPPPMPP
T #04  food2 ^ ^	MOPPPVOP
T #04  unknown3  #04	RPPPPPNP
T #04  unknown3  chatter	SOPPPNPP
T #04  unknown3 ^ ^	TPOPNSMP
T #05  chatter  food3	MNPPOOTS
T #05  chatter  measure	KTPPSOOP
T #05  food()  #05	MPPPLPXP
T #05  food1  unknown1	WKPPPOPP
T #05  food1 ^ ^	OOWPNPOP
T #05  unknown3  #05	LPPPNWOP
T #05  unknown3  unknown2	WMOPPNPP
T #exact  chatter  #exact	UPPPPNNP
T #exact  chatter  chatter	XPPPPJOP
T #exact  detail  #exact	YPPPOMKP
T #exact  detail  energy	ZPPPPGOP
T #exact  detail  food()	KPPPTVKP
T #exact  detail  food(-	LPPPTTMP
T #exact  detail  food2	JPPPPWPP
T #exact  detail  food3	IPPPPXOP
T #exact  detail ^ ^	MPPPOLWR
T #exact  detail(-  food-)	NOPPPRQP
T #exact  food()  #03	TPPPPLPP
T #exact  food()  #unit	PPPPPJWP
T #exact  food()  aunit	PPPPPKUP
T #exact  food()  chatter	JPPPPYMP
T #exact  food()  detail	PPPPPUKP
T #exact  food()  unknown1	TPPPPJRP
T #exact  food() ^ ^	NPPPSXHO
T #exact  food(-  food-)	OPPPNRRO
T #exact  food2 ^ ^	SPPPPQMP
T #exact  unknown3  #exact	QPPPOSOP
T #unit  #01  food()	PPPPPMTP
T #unit  #exact ^ ^	OOPPPOTP
T #unit  #unit  food()	PPPPPKUP
T #unit  chatter  chatter	MPOPPOVP
T #unit  chatter ^ ^	NPPPVOKT
T #unit  chatter(-  food-)	PPPPPUKP
T #unit  detail  detail	POUPPQKP
T #unit  detail(-  food-)	OPOPPVMP
T #unit  food()  #unit	OOPPPJXP
T #unit  food()  chatter	VPPPPKPP
T #unit  food()  food()	PUOPPONP
T #unit  food()  food(-	PPPPPVJP
T #unit  food()  measure	SPPPPITP
T #unit  food() ^ ^	NOPPNVOP
T #unit  food() and a	OQPPPUKP
T #unit  food() comma food()	OPPPPULP
T #unit  food(-  food-)	OPPPPUMP
T #unit  food(- with food-)	PPPPPTLP
T #unit  food2  chatter	OPPPPTMP
T #unit  unknown1  food()	PPPPPMTO
T #unit  unknown3  chatter	UPPPPPLP
T #unit  unknown3  food()	QPPPPLTP
T #unit ^ ^ ^ ^	QOPPNOQS
T #unit and food() ^ ^	PPPPPKUP
T #unit with food() ^ ^	OPPPONTP
T #w0  chatter  #03	OPPPOPTN
T #w0  chatter  food()	UPPPOSKO
T #w0  chatter ^ ^	OOOPOOTQ
T #w0  chatter stop #w0	OPOPPNOU
T #w0  detail(-  food-)	ROPPRRLO
T #w0  food()  #w0	VPPPPLNP
T #w0  food()  detail	PSPPPJSP
T #w0  food()  food()	NPLPPWQO
T #w0  food() ^ ^	TORPOTJN
T #w0  food(-  food-)	MROPOVNO
T #w0  unknown1  chatter	TPOPPPNP
T #w0 with food() ^ ^	NPPPPNUP
T #w1  chatter  chatter	UPPPPJQP
T #w1  chatter  food()	VPPPPLNP
T #w1  chatter ^ ^	WPPPPOJP
T #w1  detail(-  food-)	LPPPOYLP
T #w1  energy ^ ^	NPPPPNTP
T #w1  food(-  food-)	MOPPSSNP
T #w1 with food() ^ ^	OPPPOOSP
T #w2  chatter  food()	SRPPPKOP
T #w2  detail  food(-	NNPPPTPP
T #w2  detail(-  food-)	ONPPPUNP
T #w2  energy  chatter	MOPPPLPY
T #w2  food()  food()	OUPPRKOP
T #w2  food() ^ ^	NPPPORQP
T #w2  food() and aunit	MPPPPTPP
T #w2  food() with a	XOPPPIPP
T #w2  unknown2  food()	OSPPPNPP
T #w2  unknown3  food()	PQUPQKNP
T #w3  #w4 ^ ^	SPPPMPPP
T #w3  chatter  chatter	XPPPPLLP
T #w3  detail(-  food-)	LOPPPVOP
T #w3  food() ^ ^	TNPPRNOP
T #w3  food2  food()	PUPPPLPP
T #w3  unknown3 ^ ^	LPPPNOXP
T #w4  food() ^ ^	MNPPPVPP
T a  chatter  #03	JPPPPVPP
T a  chatter  chatter	SPPPSHSP
T a  chatter  food()	XPPPPIPP
T a  chatter  measure	EPPPPXSP
T a  chatter  measure()	HPPPPXPP
T a  chatter  unknown1	WPPPPIPP
T a  chatter ^ ^	MPPPPNVP
T a  detail  #w2	KPPPPUPP
T a  detail  chatter	XPPPPHPP
T a  detail  detail(-	LPPPPUPP
T a  detail(-  food-)	OPPPOTOP
T a  food()  food()	JSPPPSPP
T a  food()  food1	WPPPPIPP
T a  food()  food2	SPPPPMPP
T a  food()  measure	JPPPPVPP
T a  food()  unknown1	WPPPPIPP
T a  food()  unknown2	XPPPPHPP
T a  food() and a	GPPPPZPP
T a  food() and chatter	UPPPPKPP
T a  food() comma unknown1	XPPPPHPP
T a  food() stop detail	KPPPPUPP
T a  food() with a	KPPPPVOP
T a  food() with aunit	HPPPPXPP
T a  food() with chatter	SOPPPOPP
T a  food() with food()	NPPPPUNP
T a  food(-  detail--	MPPPPSPP
T a  food(- and food--	JPPPPVPP
T a  food1  food()	TPPPPLPP
T a  food1  measure()	KPPPPUPP
T a  food2  chatter	VPPPPJPP
T a  food2  food(-	KPPPPUPP
T a  food2  unknown2	MPPPPSPP
T a  unknown2  detail(-	JPPPPVPP
T a  unknown2  food(-	JPPPPVPP
T a  unknown2  unknown1	WPPPPJNP
T a  unknown2  unknown2	VPPPPJPP
T a  unknown3  chatter	RPPPPNPP
T a ^ ^ ^ ^	NPPPRNSP
T a with food() ^ ^	OOPPPKWP
T asize  detail(-  food-)	MPPPPTOP
T asize  food() ^ ^	OPPPOUOP
T aunit  detail(-  food-)	OPPPPTMP
T aunit  food() and a	LPPPOVPP
T aunit  food() and aunit	KPPPPUPP
T aunit  food() with food()	NOPPPUOP
T aunit  food2 with chatter	SPPPPMPP
T aunit ^ ^ ^ ^	OOPPPNQS
T chatter  #03  food()	KVPPPPPP
T chatter  #exact  food()	MOOPUPPP
T chatter  chatter  #exact	WNPPLPPP
T chatter  chatter  #w2	LPPPTPPP
T chatter  chatter  chatter(-	KUPPPPPP
T chatter  chatter  detail(-	MTPPPPPP
T chatter  chatter  energy	TMPPPPPP
T chatter  chatter  food(-	JTPPRPPP
T chatter  chatter  seller	KPPPVPPP
T chatter  chatter  unknown1	QMUPMPPP
T chatter  chatter ^ ^	UQRPJPOP
T chatter  detail  chatter	WNOOMPPP
T chatter  detail  food(-	KUPPQPPP
T chatter  detail  unknown2	SMPPPPPP
T chatter  detail(-  detail--	JVPPPPPP
T chatter  energy ^ ^	ROPPOPPP
T chatter  food()  #01	KXPPNPPP
T chatter  food()  #02	LQPPSPPP
T chatter  food()  #exact	IUPPSPPP
T chatter  food()  food()	MSQPPPPP
T chatter  food()  food(-	TIRPQPPP
T chatter  food()  measure	GSRPTPPP
T chatter  food()  unknown2	UMPPNPPP
T chatter  food() ^ ^	KORPUPPP
T chatter  food() and aunit	MPPPTPPP
T chatter  food() and food()	ZLOPKPPP
T chatter  food() and food(-	LUPPPPPP
T chatter  food() comma detail	JRPPTPPP
T chatter  food(-  food--	JTPPSPPP
T chatter  food1  food(-	KUPPPPPP
T chatter  food2  chatter	UOPONPPP
T chatter  food3  chatter	XLOPMPPP
T chatter  food3  food()	MSPPPPPP
T chatter  measure ^ ^	LTOQPPPP
T chatter  seller ^ ^	XPPPIPPP
T chatter  unknown1  chatter	WJOPQPPP
T chatter  unknown2  chatter	VJPPQPPP
T chatter  unknown2 ^ ^	SPTPJPPP
T chatter  unknown3  food()	ULNPQPPP
T chatter  unknown3  unknown3	KVPPPPPP
T chatter  unknown3 ^ ^	PTOPNPPP
T chatter and a  food(-	KOPPUPPP
T chatter comma #exact ^ ^	ISPPTPPP
T chatter comma food()  food()	LPSPQPPP
T chatter with detail(-  food-)	WPOPKPPP
T chatter with food()  food2	TPPPMPPP
T chatter with food() and food(-	UPOPMPPP
T chatter with food(-  food-)	SSNPLPPP
T chatter()  chatter  energy	TLPPPPPP
T chatter()  food()  #unit	KWPPPOPP
T chatter()  food()  measure	NUOPNPPP
T chatter(-  food-)  #exact	OTTPJPPP
T chatter(-  food-)  energy	WIPPPPPP
T chatter(-  food-)  figure	WLPPMPPP
T chatter(-  food-)  food()	QRNPQOPP
T chatter(-  food-)  food(-	RJSPQPPP
T chatter(-  food-)  unknown1	VJQPPPPP
T chatter(-  food-) and chatter	UJRPPPPP
T chatter(-  food-) colon food()	ULPPPPPP
T chatter(-  food-) comma chatter	LUPPPPPP
T chatter(-  food-) with food()	KUPPRPPP
T chatter(-  food-) with food(-	LUNPRPPP
T chatter(-  food--  food-)	K\\OOMOOO
T detail  #01  food()	KPPPUPPP
T detail  #04  food()	WIPPPPPP
T detail  #exact  chatter	TMOPPPPP
T detail  #exact  detail	MOYPJPPP
T detail  #exact ^ ^	SLTPMPPP
T detail  #w1 ^ ^	WOKPOPPP
T detail  a  food(-	VKPPPPPP
T detail  aunit  food(-	UKPPPPPP
T detail  chatter  chatter	YIOPOPPP
T detail  chatter  food2	LUPPPPPP
T detail  chatter  unknown3	NQUPKPPP
T detail  chatter with chatter	NNUPPPPP
T detail  chatter with food()	WMNPOPPP
T detail  detail  #exact	ONUPNPPP
T detail  detail  chatter	UPQPJPPP
T detail  detail  food()	JTQPRPPP
T detail  detail and a	PPKPUPPP
T detail  detail(-  food-)	OVMOPOPP
T detail  detail(-  food--	ORMPSPPP
T detail  energy ^ ^	SLPPQPPP
T detail  figure  chatter	RPSPKPPP
T detail  figure  food3	UOLPOPPP
T detail  food()  #02	NXKPPPPP
T detail  food()  #03	KUPPPPPP
T detail  food()  #exact	NOSPPPPP
T detail  food()  #unit	G[OPOPPP
T detail  food()  #w0	NOOPUPPP
T detail  food()  a	VJPPPPPP
T detail  food()  detail(-	OUJPRPPP
T detail  food()  energy	LSOPSPPP
T detail  food()  food()	JXNORPPP
T detail  food()  food(-	JZNPOPPP
T detail  food()  food2	IUOPSPPP
T detail  food()  food3	NTKPSPPP
T detail  food()  unknown1	OTKPSPPP
T detail  food()  unknown2	RLRPPPPP
T detail  food()  unknown3	SLPPRPPP
T detail  food() ^ ^	KVPPQOOP
T detail  food() and #unit	UKPPPPPP
T detail  food() and a	IXNPQPPP
T detail  food() and food(-	KRRPQPPP
T detail  food() comma #exact	JTNPTPPP
T detail  food() comma aunit	VNMPPPPP
T detail  food() comma chatter	LTOPRPPP
T detail  food() comma detail	ITMPVPPP
T detail  food() comma unknown1	JVSPMPPP
T detail  food() line #unit	OMTPPPPP
T detail  food() with chatter	MVNPPPPP
T detail  food() with food()	POOPRPPP
T detail  food(-  chatter--	LUPPPPPP
T detail  food(-  detail--	SMPPPPPP
T detail  food(-  food-)	KUMOVNOO
T detail  food(-  food--	QOOPRPPP
T detail  food(- and food-)	TKOPRPPP
T detail  food2  chatter	UKPPPPPP
T detail  food2  food()	FXLPVPPP
T detail  food2  unknown2	UKPPPPPP
T detail  food2 ^ ^	JWQPNPPP
T detail  food3  food()	LVNPPPPP
T detail  measure  food()	RORPNPPP
T detail  measure  measure	KPQPUPPP
T detail  unknown1  detail	RLRPPPPP
T detail  unknown1  unknown1	WJPPPPPP
T detail  unknown1 ^ ^	XPKPNPPP
T detail  unknown2 with a	SMPPPPPP
T detail  unknown3  chatter	VJQPOPPP
T detail  unknown3 ^ ^	OPNSPPPP
T detail and a  food()	PPUPKPPP
T detail and food() ^ ^	MPMPVPPP
T detail comma #exact ^ ^	MPMPWPPP
T detail comma detail  food()	UKQPPPPP
T detail comma detail(-  food-)	NOLSSPPP
T detail comma food()  #exact	LOTROPPP
T detail comma food()  chatter	WIPPPPPP
T detail with a  detail(-	KPSPRPPP
T detail with aunit  food()	PPTPLPPP
T detail with detail  food()	WOLPNPPP
T detail with detail(-  food-)	XONPKPPP
T detail with food()  food()	WONPLPPP
T detail with food() ^ ^	QOTPLPPP
T detail with food() and food()	]NIPLPPP
T detail with food() comma food()	XOLPNPPP
T detail with food(-  food-)	VOQPKPPP
T detail with food2  food()	TOOPMPPP
T detail with unknown2  food()	VNLPPPPP
T detail()  detail  food()	WJOPPPPP
T detail()  food()  food()	ONXPLOPP
T detail()  food()  food(-	OUOPMPPP
T detail()  food() ^ ^	JTSPOPPP
T detail()  measure  food()	UMPPOPPP
T detail() ^ ^ ^ ^	OSMOTPOO
T detail(-  chatter--  food-)	OSRPMPPP
T detail(-  food-)  #01	PUOPLPPP
T detail(-  food-)  #02	PVNPLPPP
T detail(-  food-)  #unit	NSQPOPPP
T detail(-  food-)  chatter	UJWOLOPP
T detail(-  food-)  detail	PORPOPPP
T detail(-  food-)  food2	XHRPOPPP
T detail(-  food-)  unknown1	SKOPTPPP
T detail(-  food-) and #exact	PKVPOPPP
T detail(-  food-) and chatter	MVPPNPPP
T detail(-  food-) and food()	MOVPPOPP
T detail(-  food-) and food(-	PRLPSPPP
T detail(-  food-) comma detail	OPNPTPPP
T detail(-  food-) stop chatter	VJPPPPPP
T detail(-  food-) with #w0	PPMPSPPP
T detail(-  food-) with food()	LMTOUOPP
T detail(-  food--  food-)	OUMOQOOP
T detail(-  food--  food--	PKMPYPPP
T detail(- and food--  food-)	MVQPMPPP
T energy  #exact  food()	NPPPPMPV
T energy  chatter  chatter()	OPPPPLPU
T energy  chatter ^ ^	LPPPONQV
T energy  detail(-  food-)	OOPPPWOL
T energy  food() ^ ^	POPPQYNI
T energy  food(-  food-)	OOPPTSLN
T energy  measure  food()	PPPPPVMM
T energy ^ ^ ^ ^	OOOPOOSS
T figure  chatter  chatter	\\JPPMOPP
T figure  chatter  food()	GVPPSPPP
T figure  chatter  food(-	FVPPTPPP
T figure  chatter  food2	GWPPRPPP
T figure  chatter  unknown1	VMPPMPPP
T figure  chatter  unknown2	WJPPOPPP
T figure  chatter  unknown3	UKPPPPPP
T figure  food() ^ ^	TMPPPPPP
T figure  food2  food()	JRPPTPPP
T figure  food2  food(-	IWPPPPPP
T figure  food3  chatter	XKPPNPPP
T food()  #01  food()	MUSPKPPP
T food()  #01  food(-	NUQPLPPP
T food()  #02  food()	JWRPNPPP
T food()  #02  food(-	MWLPPPPP
T food()  #exact  a	PTPPLPPP
T food()  #exact  detail(-	MYKPPPPP
T food()  #exact  food()	NQVPLPPP
T food()  #exact ^ ^	NPOPSPPP
T food()  #exact comma food()	NQMPTPPP
T food()  #exact comma food(-	NQNPSPPP
T food()  #unit  chatter	JVPPPPPP
T food()  #unit  food()	LZOPKPPP
T food()  #w0  food()	NVOPMPPP
T food()  #w0 ^ ^	PJTPRPPP
T food()  #w1 ^ ^	MMQPTPPP
T food()  a  food()	NXOPLPPP
T food()  chatter  #exact	KSQPQPPP
T food()  chatter  #unit	ISRPRPPP
T food()  chatter  chatter	WNPOOOOO
T food()  chatter  detail	TMPPOPPP
T food()  chatter  food()	IYOOQPPP
T food()  chatter  food(-	LVMPQPPP
T food()  chatter  food1	WIOPQPPP
T food()  chatter  food2	SKPPSPPP
T food()  chatter  measure	SKPPRPPP
T food()  chatter  unknown1	XIPPOPPP
T food()  chatter  unknown2	[GLPSPPP
T food()  chatter  unknown3	XJOOPPPP
T food()  chatter and food()	JSRPQPPP
T food()  chatter stop chatter	TLPPPPPP
T food()  chatter with #unit	MSPPQPPP
T food()  chatter with chatter	WKPOOPPP
T food()  chatter with food()	GSQPUPPP
T food()  chatter with food1	TLPPPPPP
T food()  chatter(-  food-)	MZNPKPPP
T food()  chatter(-  food--	PTQPKPPP
T food()  detail  chatter	RKSPOPPP
T food()  detail  food()	OWOPKPPP
T food()  detail  food2	UKPPPPPP
T food()  detail ^ ^	PMUPOPPP
T food()  detail with chatter	OTMPPPPP
T food()  detail with food()	LLSPUPPP
T food()  detail(-  food-)	OWLPNPPP
T food()  detail(-  food--	OWMPMPPP
T food()  energy ^ ^	VKOPOPPP
T food()  food()  #02	KWOPOPPP
T food()  food()  #unit	NUPPMPPP
T food()  food()  chatter	PUNOOPPP
T food()  food()  chatter(-	RTMPMPPP
T food()  food()  energy	PTJPSPPP
T food()  food()  food()	LSXOLOPP
T food()  food()  food(-	JYQOMPPP
T food()  food()  food1	TMQPNPPP
T food()  food()  food2	NOUPNPPP
T food()  food()  food3	OMZPJPPP
T food()  food()  measure	PTKPRPPP
T food()  food()  unknown1	POUPMPPP
T food()  food()  unknown3	SRRPJPPP
T food()  food() ^ ^	OVLPQPPP
T food()  food() and food()	NL[PLPPP
T food()  food() and food(-	MOUPOPPP
T food()  food() comma food()	NWHPTPPP
T food()  food() stop #unit	NPTPNPPP
T food()  food() with #unit	LSNPRPPP
T food()  food() with aunit	JVNPRPPP
T food()  food() with chatter	KUPPOPPP
T food()  food() with food()	OMPPSPPP
T food()  food() with unknown1	WIPPPPPP
T food()  food(-  food-)	PVOOMPPP
T food()  food1  chatter	TKQPPPPP
T food()  food1  unknown2	ZGPPPPPP
T food()  food2  chatter	YHPPPPPP
T food()  food2  food()	KSWPKPPP
T food()  food2  food2	SJQPRPPP
T food()  food2 comma food()	VJPPPPPP
T food()  food3  food()	PSRPLPPP
T food()  food3  unknown2	UKPPPPPP
T food()  food3 ^ ^	SPQPLPPP
T food()  measure  detail(-	PVOPJPPP
T food()  measure  food()	L\\QPHPPP
T food()  measure  measure	PNMPUPPP
T food()  measure and a	JUOPRPPP
T food()  unknown1  a	KUPPPPPP
T food()  unknown1  chatter	[GQMPPPP
T food()  unknown1  food()	KPLTUPPP
T food()  unknown1  unknown1	WIPPPPPP
T food()  unknown1  unknown2	SISPPPPP
T food()  unknown1 comma food()	RNPPPPPP
T food()  unknown1 stop a	WIPPPPPP
T food()  unknown2  chatter	VKPPPPPP
T food()  unknown2  food(-	ZGPPPPPP
T food()  unknown2  food1	SMPPPPPP
T food()  unknown2  unknown1	WIPPPPPP
T food()  unknown2  unknown2	\\DPPPPPP
T food()  unknown2 ^ ^	ZITNKPPP
T food()  unknown2 with food()	HXOPQPPP
T food()  unknown3  #unit	RMTPMPPP
T food()  unknown3  chatter	YIPPNPPP
T food()  unknown3  detail(-	OVNPMPPP
T food()  unknown3  unknown3	UONPOPPP
T food()  unknown3 with chatter	VJPPPPPP
T food() and #02  food()	LOUOPPPP
T food() and #02  food(-	OULPPPPP
T food() and #03  food()	NULPPPPP
T food() and aunit  food(-	OSMPSPPP
T food() and chatter  a	XIOPPPPP
T food() and detail  a	PTLPPPPP
T food() and detail(-  food-)	MSRPOPPP
T food() and food()  food()	IQHP_PPP
T food() and food() ^ ^	MSTQLPPP
T food() and food() and food()	KVPPPPPP
T food() and food() comma #exact	PPRPNPPP
T food() and food() comma a	MPUPMPPP
T food() and food() comma chatter	RLSPPPPP
T food() and food() comma food()	OPUPLPPP
T food() and food() with chatter	RLRPPPPP
T food() and food() with unknown3	PNVPLPPP
T food() and food(-  food-)	JQOPVPPP
T food() and food2 ^ ^	MRSPOPPP
T food() and food3 ^ ^	RLRPQPPP
T food() and unknown2  chatter	UKPPPPPP
T food() colon #02  food()	VJPPQPPP
T food() colon chatter  chatter	WIPPPPPP
T food() colon chatter  unknown2	TLPPPPPP
T food() colon food()  food()	OLOPUPPP
T food() colon food() comma food()	KSOPSPPP
T food() colon food(-  food-)	TKOPSPPP
T food() comma #0/00  food()	PNRPPPPP
T food() comma #02  food(-	TJRPPPPP
T food() comma #exact  detail(-	PXIPOPPP
T food() comma #exact ^ ^	PMNQUPPP
T food() comma #w0 ^ ^	POTPMPPP
T food() comma a  food(-	RMPRPPPP
T food() comma chatter  #w0	NPWPKPPP
T food() comma detail(-  food-)	QSMNQPPP
T food() comma food()  #exact	QUKPQPPP
T food() comma food()  #unit	PSLPQPPP
T food() comma food()  food()	MTPRMPPP
T food() comma food() ^ ^	QQJPUPPP
T food() comma food() and a	KQVOPPPP
T food() comma food() and food()	KO[PKPPP
T food() comma food() comma aunit	PSNPPPPP
T food() comma food() comma detail(-	PQMPRPPP
T food() comma food() comma food()	MKXORPPP
T food() comma food(-  food-)	NSKPTPPP
T food() comma unknown1  chatter	RPSNMPPP
T food() line #exact  food(-	PRLPRPPP
T food() line a  food()	OSLPRPPP
T food() stop chatter  chatter	LUPPPPPP
T food() stop chatter  food(-	ULPPPPPP
T food() stop detail  a	KUPPPPPP
T food() stop food()  chatter	TMPOPPPP
T food() stop food() ^ ^	VMPPNPPP
T food() stop food(-  food-)	XHQPPPPP
T food() with #02  food(-	LTPPPPPP
T food() with #unit  food()	JRSPRPPP
T food() with #unit ^ ^	TPMPPPPP
T food() with a  food()	JQVPOPPP
T food() with aunit  food()	MRQPQPPP
T food() with chatter  chatter	VMPMQPPP
T food() with chatter  food()	IVPPQPPP
T food() with chatter  food1	WKOOPPPP
T food() with chatter  food2	WJPPPPPP
T food() with chatter  unknown2	VJPPPPPP
T food() with chatter ^ ^	KUQPOPPP
T food() with detail(-  food-)	LPOPUPPP
T food() with food()  chatter	KPTPRPPP
T food() with food()  food()	KPTOSPPP
T food() with food() ^ ^	OUPONPPP
T food() with food() and a	NRPPPPPP
T food() with food() and food()	JRQPRPPP
T food() with food() comma food()	ORKQSPPP
T food() with food(-  food-)	LOSPTPPP
T food() with measure ^ ^	SUMPMPPP
T food() with unknown2  chatter	TLPPPPPP
T food() with unknown3 ^ ^	PLUPPPPP
T food(-  food-)  #01	QWMPMPPP
T food(-  food-)  #02	OWKPOPPP
T food(-  food-)  #w1	SISPQPPP
T food(-  food-)  chatter	VQLOPOOO
T food(-  food-)  chatter(-	OTQPMPPP
T food(-  food-)  detail	QOVPKPPP
T food(-  food-)  detail(-	QWPPHPPP
T food(-  food-)  energy	RSRPJPPP
T food(-  food-)  food()	MQXOLPOP
T food(-  food-)  food(-	OXOOKPPP
T food(-  food-)  food1	TPOPMPPP
T food(-  food-)  food2	XGUPMPPP
T food(-  food-)  food3	PWRPHPPP
T food(-  food-)  measure	NUKPSPPP
T food(-  food-)  measure()	PONPRPPP
T food(-  food-)  unknown1	PKPRSPPP
T food(-  food-)  unknown2	VLSPLPPP
T food(-  food-)  unknown3	RSPPKPPP
T food(-  food-) and #unit	PMTPPPPP
T food(-  food-) and #w1	KWNPPPPP
T food(-  food-) and a	MQOPTPPP
T food(-  food-) and aunit	NQTPNPPP
T food(-  food-) and food()	MKXOQPPP
T food(-  food-) and food(-	MQVPMPPP
T food(-  food-) comma #exact	PKPPUPPP
T food(-  food-) comma food()	NQOQQPPP
T food(-  food-) comma food(-	QSKPQPPP
T food(-  food-) comma unknown1	UKNPQPPP
T food(-  food-) with food()	KSEO_OPP
T food(-  food-) with food(-	NTLPRPPP
T food(-  food--  food-)	PQQOPOPP
T food(- and food-) ^ ^	PPSPNPPP
T food(- and food-) comma chatter	UKPPPPPP
T food(- and food--  food-)	KUQOQOOO
T food(- with food--  food-)	OULPPPPP
T food-)  #02  food()	PVQPIPPP
T food-)  #exact ^ ^	RVMPLPPP
T food-)  #unit ^ ^	LPOPUPPP
T food-)  chatter  chatter	NKVOSOOO
T food-)  chatter with food()	LNPPVPPP
T food-)  detail(-  food-)	QTPPLPPP
T food-)  food()  #exact	PURPIPPP
T food-)  food()  detail(-	PMNPVPPP
T food-)  food()  food(-	PUMPOPPP
T food-)  food()  food3	PLNPVPPP
T food-)  food() ^ ^	OTPPNPPP
T food-)  food() and food()	POLPVPPP
T food-)  food() line #01	PPUPKPPP
T food-)  food() line food()	PSSPJPPP
T food-)  food(-  food-)	QUOPLPPP
T food-) and a  food(-	PLOPUPPP
T food-) and food(-  food-)	PLNPWPPP
T food--  food-)  chatter	QMMOXOOO
T food--  food-)  food(-	PUPPLPPP
T food--  food-) comma food()	TROPKPPP
T food-- and food-)  food()	PSOPNPPP
T food1  chatter  chatter	ZLOPMOPP
T food1  chatter  detail()	TMPPOPPP
T food1  chatter ^ ^	RSNPOPPP
T food1  detail  food(-	KUPPPPPP
T food1  detail(-  food-)	IUPPSPPP
T food1  food()  chatter	TJPPSOPP
T food1  food()  detail(-	MWQPLPPP
T food1  food()  food()	MRUPLPPP
T food1  food()  unknown3	VLPOPPPP
T food1  food(-  food-)	JRQPTOOP
T food1  milk()  food()	OPNPTPPP
T food1  unknown2  food()	LTPPPPPP
T food1  unknown3  food(-	KVPPPPPP
T food1  unknown3 ^ ^	UQOPKPPP
T food1 colon food() comma food()	MPPPTPPP
T food1 comma chatter  chatter	MPPPTPPP
T food1 with chatter  chatter	UMPPNPPP
T food1 with detail(-  food-)	JPSPTPPP
T food1 with food()  food()	VPOPLPPP
T food1 with food(-  food-)	VPOPLPPP
T food2  #exact ^ ^	NKSPUPPP
T food2  #w1  energy	KUPPPPPP
T food2  chatter  food()	QNOPRPPP
T food2  chatter ^ ^	OPWOLPOP
T food2  chatter with food()	QRMPQPPP
T food2  detail  #exact	KVPPPPPP
T food2  detail with food()	SROPLPPP
T food2  detail with food(-	UPOPMPPP
T food2  detail()  chatter	MWOPMPPP
T food2  food()  food()	MQWOMPPP
T food2  food()  food(-	OUOPMPPP
T food2  food()  food2	JWRPNPPP
T food2  food()  measure	KSOPRPPP
T food2  food()  unknown1	QJUPPPPP
T food2  food() with aunit	KVPPPPPP
T food2  food(-  food-)	ROMOSPPP
T food2  food2  chatter	TLSPMPPP
T food2  food2  food()	JWMPRPPP
T food2  food3  food(-	KUPPPPPP
T food2  measure  chatter	LWOPPPPP
T food2  unknown1  chatter	UONPOPPP
T food2  unknown2  chatter	ULPPOPPP
T food2  unknown2 ^ ^	LTOPRPPP
T food2  unknown3 ^ ^	WPOPKPPP
T food2 and food() ^ ^	NPTPOPPP
T food2 comma food2  food(-	SNPPOPPP
T food2 with chatter  food2	VJPPPPPP
T food2 with food() ^ ^	YNQPIPPP
T food2 with food() and food()	KSOPTPPP
T food2 with food(-  food--	OOUPNPPP
T food3  #02  food()	NMNPXPPP
T food3  #exact  food()	OVRPJPPP
T food3  #exact ^ ^	LORPTPPP
T food3  chatter  #unit	JTRPPPPP
T food3  chatter  chatter	VKQPPPPP
T food3  chatter  food()	JUPPQPPP
T food3  chatter  food(-	UKPPPPPP
T food3  chatter  unknown3	OPNOTPPP
T food3  chatter comma food()	WPKPNPPP
T food3  chatter(-  food-)	LTPPPPPP
T food3  detail  food()	MROPSPPP
T food3  detail ^ ^	VPKPOPPP
T food3  detail() ^ ^	OVNPMPPP
T food3  energy ^ ^	TLPPPPPP
T food3  food()  chatter	TMRPNOPP
T food3  food()  detail	MRNPTPPP
T food3  food()  food()	KXRONOOO
T food3  food()  food(-	NUMPQPPP
T food3  food()  food3	MPXPKPPP
T food3  food()  unknown3	UMRPLPPP
T food3  food() with food()	LQOPTPPP
T food3  food3  food()	LTSPNPPP
T food3  food3  food3	VLOPOPPP
T food3  food3 ^ ^	STQPHPPP
T food3  unknown2 ^ ^	WOOPLPPP
T food3 and food()  chatter	VJPPPPPP
T food3 comma unknown1  food()	RNMPSPPP
T food3 with detail(-  food-)	KVPPPPPP
T measure  #01  food()	PPPPNNUP
T measure  #03  food(-	LWPPPMPP
T measure  #w1 ^ ^	WPOPMONP
T measure  chatter  #unit	UPPPMPNP
T measure  chatter  chatter	YLOPQIRP
T measure  chatter  food()	QTPPQNMP
T measure  chatter ^ ^	JQOPPPWP
T measure  chatter(-  food-)	KNPPPWPP
T measure  detail  food()	OMPPQWMO
T measure  detail  food(-	POPPOVMP
T measure  detail ^ ^	QOMPNOVP
T measure  detail(-  detail--	POPPQSMP
T measure  detail(-  food-)	KTPPRULP
T measure  detail(-  food--	OMPPPVOP
T measure  food()  #exact	MVPPQLPP
T measure  food()  chatter	UOOPRMOO
T measure  food()  food()	NRPPQULO
T measure  food()  food2	SQOPUJNP
T measure  food()  unknown2	VOPPPKPP
T measure  food() ^ ^	KQQOP\\HO
T measure  food() and #unit	KPPPPUPP
T measure  food() and a	IOPPPXPP
T measure  food() comma #exact	LPPPPUPP
T measure  food() comma food()	VNPPNOPP
T measure  food() stop food()	TPPPPLPP
T measure  food() stop unknown1	TOPPPLPP
T measure  food(-  food-)	LSNPUSLO
T measure  food1  detail(-	MVPPPNPP
T measure  measure  detail(-	NOPPPVLP
T measure  measure  food()	NOOPN[KP
T measure  measure  food(-	KLPPRZNP
T measure  measure ^ ^	NONPKK\\R
T measure  measure comma food()	PSPPPJSP
T measure  measure()  food()	MOPPPZKP
T measure  measure() ^ ^	OPOPMIVV
T measure  milk()  food()	LMPPPXPP
T measure  unknown1  food()	PPPPLMXP
T measure  unknown3  chatter	UOPPPLPP
T measure  unknown3  food()	RUOPSJMP
T measure ^ ^ ^ ^	NOQOQNSQ
T measure and a  food()	OOSPSOLP
T measure and food() ^ ^	PPNPNNWO
T measure comma detail(-  food-)	NPPPNOUP
T measure line food(-  food-)	PPOPMPTP
T measure with a  food()	PPPPKPUP
T measure with food() ^ ^	PORPPLSP
T measure()  food() ^ ^	MKPPPZNP
T measure()  food(-  food-)	LOOPSTOP
T measure()  food3  food()	OMPPPTPP
T measure() with food() and food()	PPPPTNOP
T measure(-  food-) and a	LSPPSPPP
T milk()  food() ^ ^	NQNPTOOP
T milk(-  food-) ^ ^	OUPPMPPP
T seller  #02  food(-	WIPPPPPP
T seller  #03  food()	UKPPPPPP
T seller  #unit  detail	SKPPRPPP
T seller  detail(-  food-)	JWPPPPPP
T seller  food()  food()	LUPPPPPP
T seller  food() ^ ^	JTPPSPPP
T seller  food(-  food-)	F\\OPPOPP
T seller  measure  detail(-	VJPPPPPP
T seller  measure  food(-	JVPPPPPP
T seller(-  food--  food-)	NTPPQNPP
T seller(-  food--  food--	MTPPPPPP
T unknown--  food-)  unknown1	VPPPKPPP
T unknown--  food-) ^ ^	MPMPYPOP
T unknown1  #01  food(-	MPPPSPPP
T unknown1  #02  food()	KTPPRPPP
T unknown1  chatter  chatter	VOOPMOPP
T unknown1  chatter ^ ^	VONPMPPP
T unknown1  food()  chatter	UMPPPOPP
T unknown1  food()  unknown1	UPPPKPPP
T unknown1  food() ^ ^	UPRPKPPP
T unknown1  food2  food(-	JVPPPPPP
T unknown1  measure ^ ^	HPSPUPPP
T unknown2  chatter  chatter	XMOPMOPP
T unknown2  detail  food()	TKOPSPPP
T unknown2  figure  food2	LTPPQPPP
T unknown2  food()  #unit	IWPPPPPP
T unknown2  food()  chatter	VMPPOOPP
T unknown2  food()  detail	IVPPRPPP
T unknown2  food()  food(-	JWPPOPPP
T unknown2  food() and food()	JSSPPPPP
T unknown2  food() comma food()	VPPPKPPP
T unknown2  food(-  food-)	ZIOPPOPP
T unknown2  measure ^ ^	LPRPSPPP
T unknown3  #02 ^ ^	VOPPKPPP
T unknown3  #03  unknown3	UKPPPPPP
T unknown3  #04 ^ ^	VONPMPPP
T unknown3  #05  unknown3	MUPPOPPP
T unknown3  #exact  food()	TJSPPPPP
T unknown3  #exact comma detail(-	MSPPPPPP
T unknown3  #exact comma food(-	MSPPPPPP
T unknown3  #unit ^ ^	KRPPTPPP
T unknown3  chatter  chatter	[KOONOOO
T unknown3  chatter  detail	HVPPSPPP
T unknown3  chatter  food(-	UKPPPPPP
T unknown3  chatter ^ ^	WNMPNPPP
T unknown3  chatter(-  food-)	JWPPOPPP
T unknown3  detail  chatter	SMPPPPPP
T unknown3  detail with food()	LROPTPPP
T unknown3  detail() ^ ^	LQOPSPPP
T unknown3  detail(-  food-)	TLRPNPPP
T unknown3  energy ^ ^	VJPPPPPP
T unknown3  food()  #exact	JWOPPPPP
T unknown3  food()  #unit	JYPPNPPP
T unknown3  food()  #w0	LUPPPPPP
T unknown3  food()  detail	ITNPVPPP
T unknown3  food()  food()	IXQPOPPP
T unknown3  food()  measure	LOOPVPPP
T unknown3  food()  unknown3	UNPQLPPP
T unknown3  food() ^ ^	QNOQSPPP
T unknown3  food() and food()	URNPKPPP
T unknown3  food() with #01	JVPPPPPP
T unknown3  food(-  food-)	TLQOQOPP
T unknown3  food2  food()	KWQPMPPP
T unknown3  food2  food2	LTPPPPPP
T unknown3  food3  food()	NSRPNPPP
T unknown3  food3 ^ ^	TPRRIPPP
T unknown3  measure  food()	SPOPOPPP
T unknown3  measure ^ ^	IRTPRPPP
T unknown3  unknown1  chatter	TMPPPPPP
T unknown3  unknown2  chatter	UKPPPPPP
T unknown3  unknown2  food()	LUPPPPPP
T unknown3 and food() ^ ^	JNUPSPPP
T unknown3 and food(-  food-)	NOMPVPPP
T unknown3 comma chatter  chatter	TLPPPPPP
T unknown3 with detail(-  food-)	VLOPPPPP
T unknown3 with food()  food()	KUPPPPPP
T unknown3 with food() ^ ^	XMPPKPPP
Tand #w0  food() ^ ^	OONPOXOO
Tand #w1  food(-  food-)	NPPPPSPP
Tand a  chatter  chatter	UPPPOLPP
Tand a  detail  food()	TPPPPLPP
Tand a  detail(-  food-)	JPPPOXPP
Tand a  food() ^ ^	LPOPOWPP
Tand a  food() with chatter	VPPPPJPP
Tand a  food(-  food-)	IPPPOYPP
Tand a  food3 ^ ^	LPPPOUPP
Tand a  unknown3  chatter	UPPPOLPP
Tand a  unknown3 ^ ^	LPPPPUPP
Tand chatter  detail ^ ^	NOTPOPPP
Tand chatter(-  food-) ^ ^	OLRPTPPP
Tand chatter(-  food--  food-)	PTPPNPPP
Tand detail  a  food()	VMOPOPPP
Tand detail  food() ^ ^	NSXPHPPP
Tand detail  food() comma measure	JQPPUPPP
Tand detail  food(-  food-)	NXPPKPPP
Tand detail  unknown3 ^ ^	NVNPNPPP
Tand detail with food() ^ ^	VPJPPPPP
Tand detail(-  detail--  food-)	PLOPVPPP
Tand detail(-  food-)  #unit	PVOPLPPP
Tand detail(-  food-)  chatter	PWPPKPPP
Tand detail(-  food-)  food()	PBOP\`PPP
Tand detail(-  food-) ^ ^	OTTPJPPP
Tand detail(-  food-) and food()	PXOPJPPP
Tand detail(-  food--  food-)	PTLPQPPP
Tand energy  food() ^ ^	OPPPNVMO
Tand food()  #exact ^ ^	PTPPMPPP
Tand food()  chatter  chatter	L]QOHPPP
Tand food()  detail(-  food-)	PKPPUPPP
Tand food()  energy ^ ^	PUPPKPPP
Tand food()  food()  chatter	PMNPUPPP
Tand food()  food()  food()	PMPPTPPP
Tand food()  food() ^ ^	OINPZPPP
Tand food()  food(-  food-)	PGOPZPPP
Tand food() and food() ^ ^	PVOPLPPP
Tand food() and food() with food()	PLOPUPPP
Tand food() comma detail ^ ^	PKOPVPPP
Tand food() with a  food()	PLPPUPPP
Tand food() with food() comma #exact	PKPPUPPP
Tand food() with food(-  food-)	PJRPTPPP
Tand food(-  chatter--  food-)	PUPPLPPP
Tand food(-  food-)  chatter	RUOPJPPP
Tand food(-  food-)  detail(-	PKPPVPPP
Tand food(-  food-)  food()	PKOPWPPP
Tand food(-  food-)  food(-	PKPPUPPP
Tand food(-  food-) ^ ^	OVRPLOOO
Tand food(-  food-) comma #exact	PMPPTPPP
Tand food(-  food-) comma unknown1	PIPPWPPP
Tand food-)  #exact ^ ^	PLPPUPPP
Tand food-)  chatter  seller	PUPPLPPP
Tand food-)  chatter  unknown2	PUPPKPPP
Tand food-) with aunit  food()	PWPPIPPP
Tand food-) with chatter ^ ^	PSQPLPPP
Tand food-) with food(-  food-)	PLPPTPPP
Tand food1  food() ^ ^	NUQPKPPP
Tand measure  food() ^ ^	OORPNTOP
Tcolon #01  food()  detail(-	PPPPTMPP
Tcolon #01  food(-  food-)	SPPPSKPP
Tcolon #02  food(-  food-)	LPPPPVNP
Tcolon #exact  detail ^ ^	PPPPPLTP
Tcolon #exact  food() comma #exact	PPPPPWJP
Tcolon #exact  food() comma food()	PPPPPTLP
Tcolon detail  food() comma food()	LPWPNPPP
Tcolon detail  food() with food()	UOMPNPPP
Tcolon detail(-  food-) comma food()	OOTPOOPP
Tcolon food()  chatter  food()	UPKPPPPP
Tcolon food() comma food() comma food(-	NOTPOPPP
Tcolon food(-  food-) comma food()	ONWPMPPP
Tcolon food3  food()  food()	ONTPOPPP
Tcolon food3  food() ^ ^	PPMPTPPP
Tcolon food3 comma food() comma food()	OOVPNPPP
Tcomma #02  chatter  chatter	JPPPPPVP
Tcomma #02  chatter ^ ^	KPPPPOVP
Tcomma #02  food(-  food-)	OPPPPTOP
Tcomma #exact  chatter ^ ^	OPPPPMSQ
Tcomma #exact  food() comma food()	PPPPPSNO
Tcomma #exact  food(-  food-)	OOOPP[IO
Tcomma #exact  food2 ^ ^	UPPPPKPP
Tcomma #exact  unknown3 ^ ^	PPPPPULP
Tcomma #exact ^ ^ ^ ^	NOPPOMVQ
Tcomma #unit  food() comma food()	PPPPPSNP
Tcomma #unit  food(-  food-)	VOPPPPLP
Tcomma #unit ^ ^ ^ ^	OOOPPMTS
Tcomma #w0  food()  #w0	YPPPPJNP
Tcomma #w0  food() comma food()	OOOPPWMO
Tcomma #w0  food(-  food-)	NPPPPTOO
Tcomma #w1  food()  #w1	VPPPPJPP
Tcomma #w2  chatter  food()	WPPPPKNP
Tcomma #w2 ^ ^ ^ ^	NPPPONSS
Tcomma a  chatter  measure	LPPPPMWP
Tcomma a  food() and a	LPPPPUPP
Tcomma asize  #w1 ^ ^	NPOPPMVP
Tcomma chatter  chatter  chatter	WOQOLOOO
Tcomma chatter  chatter  food()	UPNPNPPP
Tcomma chatter  detail  chatter	ROLPSPPP
Tcomma chatter  detail  food1	NPNPTPPP
Tcomma chatter  detail ^ ^	IPWPQPPP
Tcomma chatter  detail comma detail	NPNPUPPP
Tcomma chatter  detail with food()	MPWPMPPP
Tcomma chatter  food() comma food()	JOUPRPPP
Tcomma chatter  food2 ^ ^	LPUPOPPP
Tcomma chatter  measure ^ ^	XPKPMPPP
Tcomma chatter  unknown1  chatter	VPOPLPPP
Tcomma chatter with food() ^ ^	MPOPTPPP
Tcomma detail  chatter comma detail	LPNPVPPP
Tcomma detail  detail  chatter	TOMPQPPP
Tcomma detail  detail ^ ^	PPTPLPPP
Tcomma detail  detail colon food(-	PPLPUPPP
Tcomma detail  detail()  food()	QNOPSPPP
Tcomma detail  food()  #exact	PVKPOPPP
Tcomma detail  food() ^ ^	OVOPMPPP
Tcomma detail  food() and food()	NQUPLPPP
Tcomma detail  food(-  food-)	WNMPNPPP
Tcomma detail ^ ^ ^ ^	MNRPTPPP
Tcomma detail and detail() ^ ^	UPMPNPPP
Tcomma detail colon #exact ^ ^	OOUPMPPP
Tcomma detail comma chatter  unknown2	PPTPLPPP
Tcomma detail comma detail ^ ^	OPVOLPPP
Tcomma detail comma detail comma #exact	PPVPJPPP
Tcomma detail comma detail with food()	OPMPVPPP
Tcomma detail comma detail() comma detail	OPJPWPPP
Tcomma detail with chatter ^ ^	QPUPJPPP
Tcomma detail(-  detail--  food-)	PXJPNPPP
Tcomma detail(-  food-)  #exact	PWLPNPPP
Tcomma detail(-  food-)  #w1	PLUPPPPP
Tcomma detail(-  food-)  chatter	PFZPRPPP
Tcomma detail(-  food-) and aunit	PTLPPPPP
Tcomma detail(-  food-) and food()	PJWPPPPP
Tcomma detail(-  food-) comma #exact	PULPOPPP
Tcomma detail(-  food-) comma detail	PHVPRPPP
Tcomma detail(-  food-) comma detail(-	PUMPOPPP
Tcomma detail(-  food-) comma food(-	P[GPOPPP
Tcomma detail(-  food-) comma unknown3	PWLPNPPP
Tcomma detail(-  food-) with food()	SGWPOPPP
Tcomma detail(-  food--  food-)	OXNOMOOO
Tcomma energy  food() ^ ^	POPPPVLO
Tcomma energy  food(-  food-)	PPPPPUKP
Tcomma food()  #exact comma #02	PUKPPPPP
Tcomma food()  #exact comma #unit	PULPPPPP
Tcomma food()  #exact comma aunit	PULPPPPP
Tcomma food()  #exact comma detail(-	PWKPOPPP
Tcomma food()  #exact comma food(-	PVMPNPPP
Tcomma food()  #unit ^ ^	OVLPOPPP
Tcomma food()  #unit comma #exact	PTNOOPPP
Tcomma food()  #unit comma food()	OVNPNPPP
Tcomma food()  #w1 ^ ^	OLUPPPPP
Tcomma food()  chatter  food()	UOOPNPPP
Tcomma food()  chatter  food(-	VKOPPPPP
Tcomma food()  chatter ^ ^	NTQPMPPP
Tcomma food()  chatter and food1	OOMPTPPP
Tcomma food()  chatter with food()	NG\`PLPPP
Tcomma food()  chatter with food(-	PMVPMPPP
Tcomma food()  detail ^ ^	OLTPRPPP
Tcomma food()  detail comma detail	PPKPVPPP
Tcomma food()  detail with food()	PG\\PMPPP
Tcomma food()  detail(-  food-)	OJWPPPPP
Tcomma food()  energy ^ ^	MUOPPPPP
Tcomma food()  food()  food()	RKUPNPPP
Tcomma food()  food() and food()	PKVPPPPP
Tcomma food()  measure comma food(-	OULPOPPP
Tcomma food()  unknown2  food()	VKPPPPPP
Tcomma food()  unknown2 ^ ^	SNQPOPPP
Tcomma food()  unknown3 ^ ^	SJSPPPPP
Tcomma food() and aunit  food()	LUOPPPPP
Tcomma food() and food()  chatter	RLTPOPPP
Tcomma food() and food()  food()	PLPPUPPP
Tcomma food() and food()  food1	PLUPOPPP
Tcomma food() and food() ^ ^	NVQPMPPP
Tcomma food() and food() comma detail	POKPWPPP
Tcomma food() and food() comma detail()	POMPTPPP
Tcomma food() comma #01  food()	PTNPNPPP
Tcomma food() comma #exact  food(-	PVLPOPPP
Tcomma food() comma #exact ^ ^	PJVPPPPP
Tcomma food() comma chatter  chatter	PMVPNPPP
Tcomma food() comma chatter(-  food-)	PUMPOPPP
Tcomma food() comma detail  food()	PLTPPPPP
Tcomma food() comma detail ^ ^	PLQPSPPP
Tcomma food() comma detail comma #exact	PMOPTPPP
Tcomma food() comma detail(-  food-)	PYJPMPPP
Tcomma food() comma detail(-  food--	PXLPMPPP
Tcomma food() comma food()  food()	PLQPSPPP
Tcomma food() comma food() ^ ^	QVMPMPPP
Tcomma food() comma food() and food()	PMVPOPPP
Tcomma food() comma food() comma detail(-	PUKPPPPP
Tcomma food() comma food() comma food()	PNUPNPPP
Tcomma food() comma food() stop chatter	TMPPPPPP
Tcomma food() comma food(-  chatter--	PUNPNPPP
Tcomma food() comma food(-  food-)	OZLPLPPP
Tcomma food() with food() and food()	UKTPLPPP
Tcomma food() with food(-  food-)	MNTPQPPP
Tcomma food() with measure ^ ^	OWKPOPPP
Tcomma food(-  chatter--  food-)	PWMPNPPP
Tcomma food(-  food-)  #exact	P[IPMPPP
Tcomma food(-  food-)  #unit	PXJPOPPP
Tcomma food(-  food-)  #w1	PJVPPPPP
Tcomma food(-  food-)  chatter	SEXOQPPP
Tcomma food(-  food-)  detail	PFXPRPPP
Tcomma food(-  food-)  food()	SITPPPPP
Tcomma food(-  food-) and food()	PD]PQPPP
Tcomma food(-  food-) comma chatter(-	PVKPOPPP
Tcomma food(-  food-) comma detail	PJWPPPPP
Tcomma food(-  food-) comma detail(-	P^FPMPPP
Tcomma food(-  food-) comma food()	OYMOLPOP
Tcomma food(-  food-) comma food(-	P\`EPLPPP
Tcomma food(-  food-) comma unknown3	PVKPOPPP
Tcomma food(-  food-) with a	OIYPPPPP
Tcomma food(-  food-) with detail	PKRPSPPP
Tcomma food(-  food-) with food()	PIXPOPPP
Tcomma food(-  food-) with food2	PKPPUPPP
Tcomma food(-  food-) with measure	PWJPPPPP
Tcomma food(-  food--  food-)	OYMOLOPP
Tcomma food(- and food-) ^ ^	PMTPPPPP
Tcomma food2  #exact comma a	PULPOPPP
Tcomma food2  food()  food()	UOLPQPPP
Tcomma food2  food2 ^ ^	UONPNPPP
Tcomma food2  food2 and food()	NOUPOPPP
Tcomma food2 and food() ^ ^	OOUPNPPP
Tcomma food3  food3  chatter	OONPUPPP
Tcomma food3 comma #exact ^ ^	OOLPVPPP
Tcomma measure  chatter ^ ^	LPTPOPSO
Tcomma measure  chatter comma chatter	MPNPPPVP
Tcomma measure  food() ^ ^	QOLPOYNO
Tcomma measure  food() comma food(-	PPMPOVOP
Tcomma measure  food(-  food-)	PPMPNWOO
Tcomma measure  food2 ^ ^	MOPPVOOO
Tcomma measure  measure ^ ^	MPOPPMNY
Tcomma measure comma #exact ^ ^	OPQPTOMP
Tcomma seller(-  food--  food-)	PSOPOPPP
Tcomma unknown1  chatter  chatter	XPPPJPPP
Tcomma unknown1  chatter  detail	LPPPUPPP
Tcomma unknown1  food() ^ ^	MOOPVPPP
Tcomma unknown1  unknown2 ^ ^	UPPPKPPP
Tcomma unknown2  detail ^ ^	IPWPPPPP
Tcomma unknown2  unknown1 ^ ^	VPLPOPPP
Tcomma unknown2  unknown2 ^ ^	JPVPPPPP
Tcomma unknown2  unknown3 ^ ^	VPKPOPPP
Tcomma unknown2 ^ ^ ^ ^	MOUPOPPP
Tcomma unknown2 and chatter  detail	MPSPPPPP
Tcomma unknown3 comma food(-  food-)	NWMPOPPP
Tline detail(-  food--  food-)	OVNOOOOO
Tline food() ^ ^ ^ ^	OSQPOPPP
Tline food() line food(-  food-)	OUNPOPPP
Tline food(-  food-) line food()	PMUPOPPP
Tline food(-  food-) line food(-	PVLPOPPP
Tline measure  food() ^ ^	NOOPOWNO
Tline measure colon food(-  food-)	VPPPPMOP
Tline unknown3 ^ ^ ^ ^	LUOPPPPP
Tline unknown3 line food(-  food-)	NTOPPPPP
Tstop #w0  detail  a	OPPPPTMP
Tstop #w1  chatter ^ ^	MPPPPMVP
Tstop detail(-  food-) ^ ^	SRLPOPPP
Tstop food()  chatter  chatter	TNPPPPPP
Tstop food()  food() ^ ^	PSKPSPPP
Tstop food()  food() and a	LVOPOPPP
Tstop food() ^ ^ ^ ^	NTLPRPPP
Tstop food() comma food() comma food()	ONUPPPPP
Tstop food() stop detail(-  food-)	PVKPOPPP
Tstop food() stop food(-  food-)	PVMPOPPP
Tstop food() with food() ^ ^	PULPPPPP
Tstop food(-  food-)  #exact	PVNPNPPP
Tstop food(-  food-) ^ ^	OVKPPPPP
Tstop food(-  food-) comma detail(-	PIWPPPPP
Tstop food(-  food-) stop food(-	PUMPOPPP
Twith #unit ^ ^ ^ ^	UPPPPQLN
Twith a  chatter  chatter	VPPPOMOP
Twith a  food()  food1	WPPPOJPP
Twith a  food()  unknown2	VPPPPJPP
Twith a  food() ^ ^	GPOPTUPP
Twith a  food() and food()	LPPPPUPP
Twith a  food() comma food()	LPPPOUPP
Twith a  food() with chatter	UPPPPKPP
Twith a  food() with food(-	KPPPPUPP
Twith a  food2  food()	YPPPPGPP
Twith a  food3  food()	KPPPMYPP
Twith a  unknown1  food()	UPPPPKPP
Twith aunit  a  food()	SPPPPMPP
Twith aunit  chatter  detail	LPPPPUPP
Twith aunit  food() and a	KPPPPWPP
Twith aunit  food(-  food-)	MPPPPVOP
Twith aunit  food3 ^ ^	MPPPPTPP
Twith aunit  unknown3 ^ ^	LPPPPUPP
Twith aunit ^ ^ ^ ^	SPPPSMNP
Twith chatter  chatter ^ ^	XOMPMPPP
Twith chatter  food() ^ ^	JQRPTPPP
Twith chatter ^ ^ ^ ^	UNROMPOP
Twith chatter with food() ^ ^	MPOPTPPP
Twith chatter(-  food-) ^ ^	OQMPUOPP
Twith detail  detail  food()	PPLPUPPP
Twith detail  food()  food()	OJ\\PMPPP
Twith detail  food() and a	LYLPOPPP
Twith detail  food() and food()	NL[PMOPP
Twith detail  food() comma food()	NJ[PMPPP
Twith detail  food() comma measure	PPLPUPPP
Twith detail  food() with food()	MPTPPPPP
Twith detail  food(-  food-)	TOQPNPPP
Twith detail()  food() ^ ^	ONTPPPPP
Twith detail(-  food-)  food()	PE^PNPPP
Twith detail(-  food-) and a	PTNPNPPP
Twith detail(-  food-) and detail	PVMPNPPP
Twith detail(-  food-) and food(-	PYGPPPPP
Twith detail(-  food-) comma #exact	PLMPVPPP
Twith detail(-  food-) comma chatter	PWIPQPPP
Twith detail(-  food-) comma detail	POLPVPPP
Twith detail(-  food-) comma food()	PJYPNPPP
Twith detail(-  food--  food-)	PWLPOOPP
Twith food()  #exact ^ ^	PJWPOPPP
Twith food()  chatter  chatter	NWKOSOOO
Twith food()  chatter  food()	NUNPOPPP
Twith food()  chatter  food(-	RPKPTPPP
Twith food()  chatter  unknown1	URKPOPPP
Twith food()  chatter  unknown3	TOMPPPPP
Twith food()  chatter ^ ^	ROPPQPPP
Twith food()  chatter(-  food-)	PUKPPPPP
Twith food()  food()  food()	MDaPPOPP
Twith food()  food()  food(-	OKXPNPPP
Twith food()  food()  unknown1	PKXPNPPP
Twith food()  food() ^ ^	LXLPQPPP
Twith food()  food() and a	PTMPPPPP
Twith food()  food() and aunit	OWJPPPPP
Twith food()  food() and detail	OTOPOPPP
Twith food()  food() and food()	OKYPNPPP
Twith food()  food() comma #exact	PJPPWPPP
Twith food()  food() with unknown3	PVJPPPPP
Twith food()  food1 ^ ^	WJQPNPPP
Twith food()  unknown2 ^ ^	XNKPOPPP
Twith food() and #02  food()	OXJPOPPP
Twith food() and a  detail(-	PWKPOPPP
Twith food() and a  food()	PUMPOPPP
Twith food() and a  food(-	PXIPOPPP
Twith food() and aunit  food(-	PVKPPPPP
Twith food() and chatter  chatter	UPMPOPPP
Twith food() and detail  detail()	PMPPTPPP
Twith food() and food()  detail	PHYPOPPP
Twith food() and food()  food1	PLTPPPPP
Twith food() and food() ^ ^	OXOOLOOP
Twith food() and food() comma #01	PJVPPPPP
Twith food() and food() comma #02	PMTPPPPP
Twith food() and food() comma #exact	PGXPRPPP
Twith food() and food() comma chatter	OMUPQPPP
Twith food() and food() comma food()	OJYPOPPP
Twith food() and food() with a	PLUPPPPP
Twith food() and food() with chatter	OIZPOPPP
Twith food() and food() with food()	PKTPRPPP
Twith food() and food(-  food-)	OXMPNPPP
Twith food() and food2 ^ ^	ULNPQPPP
Twith food() and food3 ^ ^	YHPPOPPP
Twith food() and measure() ^ ^	PVJPPPPP
Twith food() and unknown3 ^ ^	TMPPPPPP
Twith food() comma #exact ^ ^	PLHP\\PPP
Twith food() comma #unit ^ ^	PMWPMPPP
Twith food() comma chatter  chatter	OSJOWOOO
Twith food() comma detail  chatter	PPLPTPPP
Twith food() comma detail ^ ^	OLLPZPPP
Twith food() comma detail comma #exact	PNNPTPPP
Twith food() comma food() and #exact	PMUPOPPP
Twith food() comma food() and food()	OK]PKPPP
Twith food() comma food() and food(-	PMVPMPPP
Twith food() comma food() comma food()	OKVPQPPP
Twith food() comma food(-  food-)	PMUPOPPP
Twith food() comma unknown1  food()	PTKPRPPP
Twith food() comma unknown3 and food()	PLUPOPPP
Twith food() stop a  chatter	OTNPOPPP
Twith food() with food() ^ ^	PRHPVPPP
Twith food() with food() and food(-	PLRPSPPP
Twith food() with food(-  food-)	PUMPNPPP
Twith food(-  food-)  detail	PJZPMPPP
Twith food(-  food-)  food()	PE[PPPPP
Twith food(-  food-)  food(-	PKUPPPPP
Twith food(-  food-) ^ ^	OTOOQOOO
Twith food(-  food-) and #unit	PVKPPPPP
Twith food(-  food-) and a	PXKPOPPP
Twith food(-  food-) and detail	PMVPNPPP
Twith food(-  food-) and detail(-	PVLPNPPP
Twith food(-  food-) and food()	PPUPMPPP
Twith food(-  food-) and food(-	PXJPOPPP
Twith food(-  food-) comma #exact	PKNPWPPP
Twith food(-  food-) comma chatter	PMRPRPPP
Twith food(-  food-) comma detail	PIPPWPPP
Twith food(-  food-) comma food()	PGYPQPPP
Twith food(-  food-) with measure	PULPPPPP
Twith food(-  food-) with unknown3	PRNPPPPP
Twith food(-  food-- and food-)	SKRPPPPP
Twith food-)  #exact comma food(-	POLPUPPP
Twith food-)  detail ^ ^	PSSPJPPP
Twith food-)  food()  food()	PPLPUPPP
Twith food-) and food() ^ ^	PVRPIPPP
Twith food-) comma food() ^ ^	PNNPUPPP
Twith food-) comma food(-  food-)	POKPWPPP
Twith food-) with aunit  food()	OPVPKPPP
Twith food--  food-)  #exact	PLOPVPPP
Twith food2  chatter  chatter	OTLPRPPP
Twith food2  food()  food()	QKWPMPPP
Twith food2  food() ^ ^	HQYPNPPP
Twith food2 comma food() and food()	OPUPNPPP
Twith food2 with chatter  food()	PPUPLPPP
Twith food3  chatter ^ ^	TONPPPPP
Twith food3  food() ^ ^	MWMPOPPP
Twith food3 and food(-  food-)	OKXPOPPP
Twith food3 comma food(-  food-)	NOUPOPPP
Twith measure  food()  food()	MOVPPOOP
Twith measure  food() ^ ^	KORPOVOO
Twith measure  food() comma detail	OPOPTOPP
Twith measure ^ ^ ^ ^	ZONPNOMO
Twith measure and detail colon detail	OPMPUOPP
Twith unknown2 ^ ^ ^ ^	UNMOQPOP
Twith unknown3  food() ^ ^	LTQPPPPP
Twith unknown3 ^ ^ ^ ^	TOQONPOP
Twith unknown3 and detail  food()	NNUPPPPP
Twith unknown3 and food() ^ ^	LQVPOPPP
U #0.02  banana	MNPPPTPP
U #0.02  star	WMPPMOPP
U #0/00  avocado	ONPPPUNP
U #0/00  full	OTSPPMNP
U #0/00 ^ ^	NOOOOOTS
U #01  boiled	PPPPPTLP
U #01  cob	PPPPPKUP
U #01  donne	LPPPPNVP
U #01  go	OPPPPULP
U #01  nest	PPPPPKUP
U #01  olive	PPPPPLUP
U #01  patty	PPPPPLTP
U #01  roll	OPPPPHXP
U #01  roti	PPPPPTLP
U #01  st	YPPPPGPP
U #01  tortilla	PPPPPUKP
U #01 stop apple	RPPPPNPP
U #01 stop chicken	SOPPPMPP
U #01 with morning	UPPPPNLP
U #02  after	LPPPPUOP
U #02  bacon	PPPPPTLP
U #02  banana	TPPPPJRP
U #02  boiled	NOPPPUOP
U #02  chapati	OPPPPXJP
U #02  cheese	PWPPPJPP
U #02  chutney	PPPPPMTP
U #02  course	TPPPPLPP
U #02  crab	PPPPPTLP
U #02  egg	LYPPOMOP
U #02  euro	WPPPPKNP
U #02  figure	MPPPOPUP
U #02  for	WPPPOLNP
U #02  fried	OPPPPULP
U #02  good	JPPPPVPP
U #02  his	LPPPPTPP
U #02  ingredient	PXPPPHPP
U #02  kueh	PPPPPUKP
U #02  mango	SPPPPLQP
U #02  more	VPPPPIRP
U #02  nd	YPPPPHOP
U #02  nut	SPPPTKOP
U #02  p	TPPPPLPP
U #02  pav	PPPPPUKP
U #02  pine	PUPPPKPP
U #02  puri	PPPPPTMP
U #02  rasher	PPPPPKVP
U #02  roll	PPPPPIWP
U #02  roti	OPPPOWJP
U #02  rotli	PPPPOULP
U #02  salmon	NPPPOUNP
U #02  sausage	MPPPPWLP
U #02  seed	PPPPPLTP
U #02  set	TPPPPLPP
U #02  spicy	PPPPVRHP
U #02  star	UPPPPOLP
U #02  stop	VPPPPNLP
U #02  sweet	PPPPPLUP
U #02  teh	PPPPPMSP
U #02  th	VPPPPKPP
U #02  tuna	LPPPPTPP
U #02  ula	KPPPOSSP
U #02  walnut	OPPPPVKP
U #02  white	LPPPPUPP
U #03  almond	NPPPPTOP
U #03  dpo	VPPPOMNP
U #03  for	PPPPPNRP
U #03  gum	PWPPPIPP
U #03  his	LPPPPTPP
U #03  hrs	VPPPPOKP
U #03  popcorn	TPPPPLPP
U #03  risotto	SPPPPLRP
U #03  shrimp	LPPPPUOP
U #03  th	TRPPPJPP
U #03  us	TPPPPLPP
U #03 colon #03	TOPPPNPP
U #03 colon #04	VOPPOLOP
U #04  bean	OUPPPLPP
U #04  cashew	NOPPOUOP
U #04  cha	KTPPSOOP
U #04  crayfish	MOPPPTPP
U #04  degree	UNPPPNPP
U #04  grain	LVPPPMPP
U #04  h	VOPPPLOP
U #04  pistachio	MOPPPTPP
U #04  sugar	MPUPOPOP
U #04  tea	MWPPPLPP
U #04 colon #0000	TOPPPNOP
U #05  degree	JUUPNOOO
U #05  ish	MNPPOOTS
U #05  kcl	IPPPPPST
U #exact  #01	PPPPPMTP
U #exact  avocado	PPPPPULP
U #exact  berry	PPPPPUKP
U #exact  cheddar	PPPPPTLP
U #exact  cheese	PPPPPSMP
U #exact  down	VPPPPLNP
U #exact  dry	MPPPOLYO
U #exact  each	OPPPPKWP
U #exact  egg	SPPPPITP
U #exact  fibre	TPPPPNNP
U #exact  mixed	OPPPPSNP
U #exact  onion	PPPPPLTP
U #exact  pork	PPPPPKUP
U #exact  protein	\\PPPVHFP
U #exact  raw	KPPPPURO
U #exact  rice	RPPPPRMP
U #exact  serving	KPPPPUPP
U #exact  soy	PPPPOTOP
U #exact  sugar	XPPPQKLP
U #exact  total	OPPPPPLU
U #exact  tuna	SPPPPKSP
U #exact  watermelon	LPPPPTPP
U #unit  #01	PPPPPMTP
U #unit  #exactg	OOPPPKWP
U #unit  altogether	MPPPPNOV
U #unit  at	PSPPOKTP
U #unit  baked	PPPPPUKP
U #unit  brown	PPPPPVKP
U #unit  buttermilk	PPPPPSMP
U #unit  chicken	PSPPPRKP
U #unit  chocolate	PPPPPUKP
U #unit  combo	POPPTPMP
U #unit  corn	OPPPPVJP
U #unit  egg	PPPPPWJP
U #unit  extra	PPTPPPLP
U #unit  iced	PSUPPKNP
U #unit  milk	PPPPPUKP
U #unit  multigrain	PPPPPTLP
U #unit  no	PPSPPLSO
U #unit  rice	PPPPOVLP
U #unit  sea	PXPPPHPP
U #unit  spicy	NPPPOPTP
U #unit  \u4eba	VPPPPPJP
U #unit ^ ^	QOPPNOQS
U #w0  at	OPPPOPUN
U #w0  avocado	OPPPOVLP
U #w0  banana	OPOPPWLO
U #w0  cucumber	PPPPPKUP
U #w0  egg	NPMPPVPP
U #w0  full	RSPPPKPP
U #w0  it	LPPPPPVO
U #w0  lemonade	VPOPPLPP
U #w0  masak	PPPPUNMP
U #w0  milk	UPOPPLPP
U #w0  moon	OSPPTLOO
U #w0  nacho	OPPPPTNP
U #w0  past	UOPPPLPP
U #w0  price	VPOPPPKP
U #w0  rice	NQ[PPMJO
U #w0  romaine	NPPPPNUP
U #w0  strength	OVSPPKNP
U #w0  time	VPPPPLOP
U #w0  were	UPPPPNNP
U #w1  at	MPPPPPTP
U #w1  bad	SPPPPONP
U #w1  energy	LPPPTMRP
U #w1  more	UPPPPKPP
U #w2  at	NOPPOPTP
U #w2  cheese	PXPPPIPP
U #w2  colour	OWPPPJPP
U #w2  delicacy	PSPPPNPP
U #w2  egg	MUPPOQNP
U #w2  energy	MNPPPMPY
U #w2  fresh	OXPPPJPP
U #w2  god	PTPPPMPP
U #w2  milk	PXPPOJOP
U #w2  pea	YPPPPHPP
U #w2  rassa	OPPPUONP
U #w2  season	PPPPSNOP
U #w2  \u5206	PPWPMNOP
U #w2 comma no	TPPPPOMP
U #w3  #w4	WOPPNLOP
U #w3  past	UOPPONOP
U #w3  saltine	LPPPPUOP
U #w3  vegetable	OTPPRLOP
U a  alien	KPPPUPPP
U a  banana	KPPPPUPP
U a  big	TPPPPLPP
U a  biscuit	OPPPPRPP
U a  boiled	MPPPNVOP
U a  burrito	SPPPPMPP
U a  burst	TPPPPLPP
U a  cappuccino	LPPPPTOP
U a  chocolate	WPPPPIPP
U a  cinnamon	RPPPPNPP
U a  client	SPPPPNPP
U a  deep	KPPPPUPP
U a  egg	KOPPOWPP
U a  fluffy	KPPPPUPP
U a  frappuccino	TPPPPLPP
U a  hard	VPPPPJPP
U a  juicy	LPPPPTPP
U a  kitkat	LPPPPTPP
U a  lazy	RPPPPOPP
U a  lemon	VPPPPJPP
U a  light	VPPPPKPP
U a  lindor	MPPPPTOP
U a  margarita	LPPPPUPP
U a  mini	MPPPPUNP
U a  muffin	UPPPPKPP
U a  normal	LPPPPPTP
U a  olive	SPPPPMPP
U a  orange	KPPPPVOP
U a  poke	TPPPPLPP
U a  raspberry	WPPPPJPP
U a  samosa	KPPPPUPP
U a  scone	LPPPPTPP
U a  single	HPPPPYPP
U a  sizzling	KPPPPUPP
U a  skillet	MPPPPSPP
U a  slider	LPPPPTPP
U a  snack	UPPPPKPP
U a  steaming	LPPPPTPP
U a  stroopwafel	LPPPPUPP
U a  total	SPPPPMPP
U a  towering	KPPPPUPP
U a  trifle	YPPPPGPP
U a  turkey	UPPPPLOP
U a  warm	JPPPPVPP
U a  yogurt	JPPPPWPP
U a ^ ^	NPPPRNSP
U asize  #w1	TPPPPKQP
U aunit  cake	YPPPPHOP
U aunit  vegetable	RTPPPKPP
U aunit  worm	SPPPPMPP
U aunit ^ ^	OOPPPNQS
U chatter  #02	QMSPPPPP
U chatter  #05	TNPPNPPP
U chatter  #exactg	UPOOLPPP
U chatter  #exactml	HPSPVPPP
U chatter  a	WMPPNOPP
U chatter  apple	WMPPMPPP
U chatter  baby	VKOPPPPP
U chatter  baked	LUPPPPPP
U chatter  bean	TMPPOPPP
U chatter  bibim	LPTPPPPP
U chatter  bowl	WJPPPPPP
U chatter  butter	KWPPNPPP
U chatter  carrot	UMPPNPPP
U chatter  cart	SNPPOPPP
U chatter  chili	LNVPPPPP
U chatter  cig	JVPPPPPP
U chatter  combo	LTPPPPPP
U chatter  cooked	WMOPMPPP
U chatter  curry	LTPPPPPP
U chatter  dinner	RSPPKPPP
U chatter  dulce	JVPPPPPP
U chatter  energy	QMPPRPPP
U chatter  fat	HPOUSPPP
U chatter  figure	TOOPMPPP
U chatter  fryer	MTPPOPPP
U chatter  go	MOPPTPPP
U chatter  hot	QROPOPPP
U chatter  iced	KUPPPPPP
U chatter  island	JVPPPPPP
U chatter  isnt	IWPPPPPP
U chatter  lowsugar	OPUPMPPP
U chatter  masala	LTPPPPPP
U chatter  melissa	LPPPTPPP
U chatter  milk	MRRPOPPP
U chatter  mom	LPSPQPPP
U chatter  muffin	HVPPRPPP
U chatter  nacho	LSPPQPPP
U chatter  nonfat	JRPPTPPP
U chatter  oat	PQRMOPPP
U chatter  origin	ITPPSPPP
U chatter  plate	LSPPQPPP
U chatter  pot	JSPPSPPP
U chatter  prep	VPPPJPPP
U chatter  president	HXPPPPPP
U chatter  rava	LTPPPPPP
U chatter  ring	LTPPPPPP
U chatter  roll	HTPPUPPP
U chatter  roti	KUPPPPPP
U chatter  sake	TLPPPPPP
U chatter  scoop	PTPPLPPP
U chatter  scrambled	ULPPPPPP
U chatter  smoked	MTPPPPPP
U chatter  special	JUPPRPPP
U chatter  style	NPUPNPPP
U chatter  suam	LTPPOPPP
U chatter  tea	RLPPRPPP
U chatter  thali	LTPPPPPP
U chatter  to	MUPPOPPP
U chatter  tortellini	MPPPSPPP
U chatter  town	HXPPPPPP
U chatter  trimming	LPVPNPPP
U chatter  vegetable	MUPPNPPP
U chatter  wall	MPPPTPPP
U chatter  wrap	MSPPQPPP
U chatter and a	KOPPVPPP
U chatter and tomato	MPPPTPPP
U chatter comma #exactg	ISPPTPPP
U chatter comma which	NPPPRPPP
U chatter with chocolate	VPPPKPPP
U chatter(-  bagel	ONQPSPPP
U chatter(-  bar	NVPPMPPP
U chatter(-  bean	PKUPPPPP
U chatter(-  box	XJOPPPPP
U chatter(-  cha	WJPPPPPP
U chatter(-  con	PUPPLPPP
U chatter(-  fashioned	TKPPRPPP
U chatter(-  lunch	XJOPOPPP
U chatter(-  pea	OSOPPPOP
U chatter(-  potato	OWQPKPPP
U chatter(-  prep	TLPPPPPP
U chatter(-  roasted	KUPPPPPP
U chatter(-  roll	MXKPQPPP
U chatter(-  set	UMPPNPPP
U detail  #01	MOQPTPPP
U detail  #04	XJOPOPPP
U detail  #exactg	TH\\PJPPP
U detail  #unitcup	MOTPOPPP
U detail  #unitpack	UMMPQPPP
U detail  a	WKPPPPPP
U detail  almond	IWQPOPPP
U detail  at	NLUPQPPP
U detail  bagel	LQSPPPPP
U detail  banana	PMSPPPPP
U detail  battery	UKPPPPPP
U detail  bean	TLNPRPPP
U detail  beef	MTKPUPPP
U detail  black	KTOPRPPP
U detail  boiled	IUSPOPPP
U detail  buffet	KUPPPPPP
U detail  bun	KLYPPPPP
U detail  buttermilk	RNPPPPPP
U detail  cabbage	MUMPQPPP
U detail  candle	TLPPPPPP
U detail  cappuccino	UKPPQPPP
U detail  caramel	MPNPUPPP
U detail  carrot	RLSPPPPP
U detail  cauliflower	NLQPUPPP
U detail  chapati	WIPPPPPP
U detail  cheddar	KUNPSPPP
U detail  cheese	KTTPNPPP
U detail  chicken	RPLPTOPP
U detail  corn	MTQPNPPP
U detail  curry	LUPPPPPP
U detail  daikon	PUOPLPPP
U detail  dinner	ULOPPPPP
U detail  double	OPMPUPPP
U detail  edamame	KVOPPPPP
U detail  energy	SLPPQPPP
U detail  fig	KUPPPPPP
U detail  figure	WPNPLPPP
U detail  fresh	YHPPPPPP
U detail  from	\\OLPJPPP
U detail  gazpacho	ULPPPPPP
U detail  granola	NPNPTPPP
U detail  gravy	MSPPPPPP
U detail  grilled	TMPPPPPP
U detail  ground	LTPPPPPP
U detail  guacamole	ULPPPPPP
U detail  gum	KUPPPPPP
U detail  herring	UNNPPPPP
U detail  ice	OOTPNPPP
U detail  idli	VJPPPPPP
U detail  juice	LQUPOPPP
U detail  large	NOQUMPPP
U detail  lentil	MTPPPPPP
U detail  mango	ONTPPPPP
U detail  margarita	VMPPMPPP
U detail  meat	RKOPTPPP
U detail  milk	MQRPQPPP
U detail  muesli	MTPPPPPP
U detail  nothing	NNUPPPPP
U detail  nugget	PRLPSPPP
U detail  oat	KWNPPPPP
U detail  off	WJPPOPPP
U detail  onion	PVKPOPPP
U detail  out	UNMPPPPP
U detail  peanut	MSQPPPPP
U detail  plum	MSRPNPPP
U detail  popcorn	MMUPPPPP
U detail  pork	MORPTPPP
U detail  potato	WIPPPPPP
U detail  protein	JURPOPPP
U detail  raisin	JWOPPPPP
U detail  range	LTPPPPPP
U detail  raspberry	PNKPWPPP
U detail  red	LUOPPPPP
U detail  restaurant	TPMPOPPP
U detail  rice	QTLPOPPP
U detail  roasted	LRRPPPPP
U detail  romcom	UKPPPPPP
U detail  roti	PPPPPPPP
U detail  salad	LROPSPPP
U detail  salmon	PNMPVPPP
U detail  sandwich	PLLPXPPP
U detail  sausage	ULOPPPPP
U detail  shell	LTPPPPPP
U detail  skin	KUPPPPPP
U detail  snapple	PUOPMPPP
U detail  squash	PTMPPPPP
U detail  stall	KUPPPPPP
U detail  strawberry	KRNPUPPP
U detail  sweet	NWPPKPPP
U detail  taco	JVRPOPPP
U detail  tea	NWNPMPPP
U detail  through	UPLPPPPP
U detail  toast	KWOPPPPP
U detail  tomato	JWQPOPPP
U detail  up	YLMPNPPP
U detail  water	JSRPQPPP
U detail  weight	KOXPOPPP
U detail  whole	MOOPUPPP
U detail  wholemeal	VMNPPPPP
U detail  wrap	POMPTPPP
U detail  zero	PPLPUPPP
U detail  \u6d77\u5e26\u4e1d	NVMPOPPP
U detail  \u83dc	OULPPPPP
U detail  \u8c46\u6d46	NVLPQPPP
U detail  \u9505\u8d34	KUPPPPPP
U detail and a	ONVPNPPP
U detail comma #exactg	KOTPRPPP
U detail line #exactg	UPLPPPPP
U detail with #unittablespoon	VPNPMPPP
U detail with a	KPSPRPPP
U detail with aloe	MPUPNPPP
U detail with aunithandful	NPVPMPPP
U detail with extra	JPUQPPPP
U detail with soy	UONPOPPP
U detail()  cherry	JVPPPPPP
U detail()  iced	KVQPOPPP
U detail()  vegetable	PNPPTPPP
U detail() ^ ^	OSMOTPOO
U detail(-  cauliflower	PTNPNPPP
U detail(-  chutney	PMWPMPPP
U detail(-  cod	ONNPUPPP
U detail(-  cola	PSQPLPPP
U detail(-  cream	PSKPSPPP
U detail(-  date	PLOPUPPP
U detail(-  dinner	VJPPPPPP
U detail(-  green	PSMPQPPP
U detail(-  iced	PTOPMPPP
U detail(-  latte	PMPPSPPP
U detail(-  leicester	OKVPOPPP
U detail(-  mayonnaise	PRPPOPPP
U detail(-  milo	PVOPKPPP
U detail(-  noodle	THNRTPPP
U detail(-  oat	PLOPVOPP
U detail(-  pepper	MWQPLPPP
U detail(-  pot	QNNPTPPP
U detail(-  red	PKUPPPPP
U detail(-  rice	OQTPMOPP
U detail(-  salmon	RTJPQPPP
U detail(-  syrup	PPVPKPPP
U detail(-  wine	NVOPNPPP
U detail(-  yogurt	OOLPWPPP
U detail(- and sour	MVQPMPPP
U energy  #exactg	NPPPPMPV
U energy  breakfast	OPPPPLPU
U energy  browny	PPPPVOLP
U energy  burned	UPPPPMPN
U energy  chicken	OPPPOTON
U energy  for	NPPPPORQ
U energy  left	WPPPPNPK
U energy  lunch	MPPPPNPT
U energy  ready	OPPPPVNM
U energy  snack	OPPPPLPU
U energy  worth	OPPPPWPJ
U energy  yogurt	PPPPPTPM
U energy ^ ^	OOOPOOSS
U figure  am	VLPPOPPP
U figure  day	GSPPVPPP
U figure  figure	TLPPPPPP
U figure  hour	MVPPOOPP
U figure  inch	JUPPRPPP
U figure  layer	FWPPTPPP
U figure  minute	JSPPTPPP
U figure  pm	YJPPNPPP
U food()  #01	KZPPLPPP
U food()  #02	JXOPPPPP
U food()  #03	LUOPPPPP
U food()  #04	LTNPRPPP
U food()  #exactg	KUQPPPPP
U food()  #exactoz	NMRPRPPP
U food()  #unitbottle	PJNPXPPP
U food()  #unitcan	POTPMPPP
U food()  #unitcup	MRPPQPPP
U food()  #unitglass	MVNPPPPP
U food()  #unititem	MYLPNPPP
U food()  #unitpacket	PKRPSPPP
U food()  #unitpiece	ORKPUPPP
U food()  #unitplate	MLSPUPPP
U food()  #unittablespoon	OXPPIPPP
U food()  #unitteaspoon	O[LPKPPP
U food()  #w0half	KSQPQPPP
U food()  #w0shared	MQTPNPPP
U food()  #x2	KSNPTPPP
U food()  a	TQOPMPPP
U food()  after	NUMPQPPP
U food()  aioli	PWLPMPPP
U food()  almond	ONMPVPPP
U food()  also	JVPPPPPP
U food()  are	TLPPPPPP
U food()  as	JVQPPPPP
U food()  at	MUMOTOOO
U food()  ate	NPQPQPPP
U food()  avocado	OVOPLPPP
U food()  baby	PTPPLPPP
U food()  bacon	SSOPLPPP
U food()  bagel	PKNPVPPP
U food()  baguette	PKNPWPPP
U food()  balsamic	PUPPKPPP
U food()  bar	RLMPVPPP
U food()  barley	MQUPNPPP
U food()  base	KOVPPPPP
U food()  basil	PKPPVPPP
U food()  bc	KSPRPPPP
U food()  bean	VSMOLPPP
U food()  because	KPPTQPPP
U food()  beef	MLSPUPPP
U food()  before	KVPPOPPP
U food()  between	NMUPPPPP
U food()  black	OWPPJPPP
U food()  blackberry	PTNPMPPP
U food()  boiled	OWOPKPPP
U food()  bowl	TKNPSPPP
U food()  box	SJOPTPPP
U food()  break	TLPPPPPP
U food()  breakfast	QMOPSPPP
U food()  brew	POMPUPPP
U food()  browny	RMMPTPPP
U food()  bulked	LTPPPPPP
U food()  bun	OKOPWPPP
U food()  burger	PJNPXPPP
U food()  butter	USMPKPPP
U food()  cart	VKOPPPPP
U food()  casserole	PMPPSPPP
U food()  chart	TLPPPPPP
U food()  cheddar	MOUPOPPP
U food()  cheese	POQPQPPP
U food()  cheesecake	SLMPUPPP
U food()  chewed	SMPPPPPP
U food()  chicken	NLTPSPPP
U food()  chili	PQUPJPPP
U food()  club	PMOPTPPP
U food()  cocoa	PNVPLPPP
U food()  combo	KUPPPPPP
U food()  corn	MSPPOPPP
U food()  counter	VJPPPPPP
U food()  cranberry	PMWPMPPP
U food()  crumble	UKLPTPPP
U food()  crushed	PTPPLPPP
U food()  cucumber	NWNPMPPP
U food()  cup	NRNPRPPP
U food()  curry	MRMPTPPP
U food()  dal	NMVPOPPP
U food()  day	SMQPPPPP
U food()  dinner	QONPRPPP
U food()  dried	POUPLPPP
U food()  edamame	SQRPJPPP
U food()  feta	NKPPWPPP
U food()  fig	PVNPLPPP
U food()  filled	JWOPQPPP
U food()  fish	OSKPSPPP
U food()  fishcake	SKPPRPPP
U food()  flatmate	VJPPPPPP
U food()  flavored	NNZPJPPP
U food()  flecked	SMPPPPPP
U food()  folded	LTPPPPPP
U food()  freezing	TLPPPPPP
U food()  french	VJPPPPPP
U food()  from	KQQPTPPP
U food()  full	LTPPPPPP
U food()  garlic	OVMPMPPP
U food()  girl	VKPPPPPP
U food()  glazed	NPMPUPPP
U food()  gomen	PVRPHPPP
U food()  grape	PUQPKPPP
U food()  grated	PUNPMPPP
U food()  gravy	OVOPMPPP
U food()  ham	OJWPQPPP
U food()  home	LTPPPPPP
U food()  honey	PXLPLPPP
U food()  hummus	PXMPKPPP
U food()  iced	MNLPXPPP
U food()  infused	LTPPPPPP
U food()  inside	NNNRTPPP
U food()  instant	PMNPUPPP
U food()  is	QOPPQPPP
U food()  jam	SSMPNPPP
U food()  kale	PVNPLPPP
U food()  kimbap	VJPPPPPP
U food()  kimchi	PVMPNPPP
U food()  la	UKPPPPPP
U food()  lane	VONPMPPP
U food()  late	MTSPMPPP
U food()  lettuce	OTSPJPPP
U food()  level	ULRPMPPP
U food()  like	LVNPPPPP
U food()  lowsugar	PTMPOPPP
U food()  makeup	TLPPPPPP
U food()  mein	XHPPPPPP
U food()  mini	PNMPVPPP
U food()  miso	OUNPNPPP
U food()  mode	VLNPPPPP
U food()  msw	SMPPPPPP
U food()  mustard	PTNPNPPP
U food()  nasi	PMLPXPPP
U food()  needed	UKPPPPPP
U food()  new	OXNPLPPP
U food()  next	ULPPPPPP
U food()  night	YIOPOPPP
U food()  no	MPPSPPPP
U food()  nori	POUPLPPP
U food()  not	SOMPRPPP
U food()  oat	MOOPUPPP
U food()  oatmeal	PLNPVPPP
U food()  off	JVPPPPPP
U food()  olive	QXPPGPPP
U food()  only	LPTPPPPP
U food()  orange	PRQPMPPP
U food()  ordered	TLPPPPPP
U food()  over	MQQPRPPP
U food()  packet	JRRSPPPP
U food()  pad	KUPPPPPP
U food()  palya	PTOPMPPP
U food()  panini	PLMPWPPP
U food()  pasta	PJMPYPPP
U food()  pea	PUNPMPPP
U food()  peanut	PRMPQPPP
U food()  pear	NRLPTPPP
U food()  pepper	ONVPLPPP
U food()  pi	TLPPPPPP
U food()  pickle	PSMPPPPP
U food()  pickled	PUPPKPPP
U food()  pineapple	OOVPLPPP
U food()  pizza	QKOPTPPP
U food()  point	WLOPOPPP
U food()  poptart	PMOPTPPP
U food()  pork	MQVPMPPP
U food()  posture	UKPPPPPP
U food()  potato	PTSPIPPP
U food()  powder	ORMPQPPP
U food()  pox	UKPPPPPP
U food()  protein	NMMPYPPP
U food()  provolone	MRUPLPPP
U food()  quich	SKOPSPPP
U food()  raw	PULPPPPP
U food()  rice	OWMPMPPP
U food()  rigatoni	PLOPTPPP
U food()  risotto	LSMPTPPP
U food()  roll	LMRPVPPP
U food()  run	VJPPPPPP
U food()  rye	PSSPJPPP
U food()  salad	OONPUPPP
U food()  salmon	SIQPRPPP
U food()  sandwich	MJMP\\PPP
U food()  satsuma	PSNPNPPP
U food()  sauce	PPJPWPPP
U food()  sausage	ULMPRPPP
U food()  scented	VJPPPPPP
U food()  scone	KUPPPPPP
U food()  set	SLOPRPPP
U food()  shaped	XLLPPPPP
U food()  shell	LNVPPPPP
U food()  shop	YNLPMPPP
U food()  shredded	PTPPLPPP
U food()  sized	WIPPPPPP
U food()  slice	OSRPMPPP
U food()  small	OVNPMPPP
U food()  smoothy	NNMPVPPP
U food()  some	WNLOPPPP
U food()  soup	OIQPWPPP
U food()  soy	QMNPTPPP
U food()  spaghetti	PNMPUPPP
U food()  spice	UKPPPPPP
U food()  squash	POTPMPPP
U food()  steak	MMVPPPPP
U food()  stirfry	PKMPXPPP
U food()  sub	PIOPXPPP
U food()  sugar	ULUPJPPP
U food()  sweet	SKQPQPPP
U food()  tagliatelle	PJPPVPPP
U food()  tahini	SUKPMPPP
U food()  tataki	OULPPPPP
U food()  tea	KOPPVPPP
U food()  toast	NJOPYPPP
U food()  toasty	NLNPWPPP
U food()  today	PMPSPPPP
U food()  tofu	PMUPNPPP
U food()  tonight	VMPMPPPP
U food()  tuna	NNUPNPPP
U food()  vanilla	NQMPTPPP
U food()  vegetable	SPQPLPPP
U food()  vibe	OLWPMPPP
U food()  vodka	PMLPVPPP
U food()  wafer	MRTPMPPP
U food()  waffle	PLSPRPPP
U food()  water	XLOPMPPP
U food()  wheat	LRTPOPPP
U food()  which	KUPPPPPP
U food()  while	HWPPRPPP
U food()  without	MSNPRPPP
U food()  wrap	OJLP[PPP
U food()  yogurt	PRKPSPPP
U food()  \u5269	WNLPPPPP
U food()  \u540e	TLPPPPPP
U food()  \u5473	PMSPPPPP
U food()  \u7d2b\u7c73\u996d	POTPMPPP
U food()  \u867e\u6ed1	PPUPKPPP
U food()  \ub9db	POWPJPPP
U food() and #02	KQSOQPPP
U food() and #03	NULPPPPP
U food() and #w2	MSPPPPPP
U food() and almond	PNVPLPPP
U food() and aunitglass	PTJPSPPP
U food() and aunithandful	LTOPQPPP
U food() and aunitspoonful	PTMPPPPP
U food() and avocado	PRKPSPPP
U food() and cucumber	NPPPRPPP
U food() and extra	PWJPPPPP
U food() and ginger	PLPPUPPP
U food() and had	SKRPPPPP
U food() and herb	PPTPLPPP
U food() and i	WKPPPPPP
U food() and mushroom	NSMPRPPP
U food() and oil	PNVPMPPP
U food() and ricotta	MOUPPPPP
U food() and some	OUMPOPPP
U food() and stick	WIPPPPPP
U food() and sugar	MTOQNPPP
U food() and tea	RSLPPPPP
U food() and toast	MUOPPPPP
U food() colon #02	UKPPQPPP
U food() colon #exactg	LWMPQPPP
U food() colon my	XHPPPPPP
U food() comma a	SMPQPPPP
U food() comma carrot	PRSPKPPP
U food() comma cheddar	SSJPPPPP
U food() comma chili	PPKPUPPP
U food() comma diet	PUKPPPPP
U food() comma had	POTOMPPP
U food() comma lemon	PSKPRPPP
U food() comma no	SMQPOPPP
U food() comma pickled	PQLPSPPP
U food() comma pork	ONVPMPPP
U food() comma roasted	MPSPPPPP
U food() comma salad	OQMQRPPP
U food() comma shrimp	PLPPUPPP
U food() comma vegetable	POJPXPPP
U food() line #02	OOOPTPPP
U food() line a	MSLSRPPP
U food() line lunch	PUPPLPPP
U food() stop #01	QNWPJPPP
U food() stop #exactg	NVMPOPPP
U food() stop a	VOMPOPPP
U food() stop extra	KVMPQPPP
U food() stop i	LUPPPPPP
U food() stop no	TKQPQPPP
U food() with #02	IXMPRPPP
U food() with #unitbasket	UNNPPPPP
U food() with #unitcup	PMVPNPPP
U food() with #unitslice	KRPPSPPP
U food() with a	NOUOPPPP
U food() with aunitbit	MRRPPPPP
U food() with cake	UMOOOPPP
U food() with custard	PTLPPPPP
U food() with duck	PNNPUPPP
U food() with extra	ROLRRPPP
U food() with lamb	LRTOPPPP
U food() with milk	MWPPLPPP
U food() with my	SNPOPPPP
U food() with onion	PMRPPPPP
U food() with oven	WLOOOPPP
U food() with side	SUMPLPPP
U food() with sky	TLPPPPPP
U food() with top	RRNPMPPP
U food(-  apple	OSSPKPPP
U food(-  ayam	PVOPKPPP
U food(-  baked	UOLPQPPP
U food(-  bowl	QHMPZPPP
U food(-  brisket	PNNPTPPP
U food(-  burger	LMPPWPPP
U food(-  cake	PTHPUPPP
U food(-  char	WKOPOPPP
U food(-  chawal	IWPPPPPP
U food(-  chicken	NMWPOPPP
U food(-  chutney	PWMPMPPP
U food(-  cone	NUNPPPPP
U food(-  congee	PLOPUPPP
U food(-  covered	PJVPPPPP
U food(-  cracker	PQMPRPPP
U food(-  cream	PRTQJPPP
U food(-  curry	NRNPRPPP
U food(-  de	NNVPNPPP
U food(-  dough	RJSPQPPP
U food(-  drink	PMNPVPPP
U food(-  flour	PLUPPPPP
U food(-  fry	NTLROPPP
U food(-  hoop	PTNPOPPP
U food(-  latte	OJOPWPPP
U food(-  masala	QMVPLPPP
U food(-  melon	MMUPQPPP
U food(-  miso	PVPPJPPP
U food(-  naan	PVNPMPPP
U food(-  noodle	PLMPWPPP
U food(-  o	PWKPNPPP
U food(-  omelette	NNMPWPPP
U food(-  onigiri	OUNPOPPP
U food(-  orange	PMTPPPPP
U food(-  over	PQIPVPPP
U food(-  pancake	OTOPOPPP
U food(-  patty	PKWPOPPP
U food(-  pepper	TMRPNPPP
U food(-  pocket	PMOPUPPP
U food(-  pop	PSSPKPPP
U food(-  potage	POTPMPPP
U food(-  roll	VOIPSPPP
U food(-  sabzi	PUOPLPPP
U food(-  salad	NWNONPPP
U food(-  sauce	PTORLPPP
U food(-  spinach	PSOPNPPP
U food(-  star	VKOPPPPP
U food(-  tempura	PWLPMPPP
U food(-  tofu	NYNPLPPP
U food(-  tomato	OQPPQPPP
U food(-  tortilla	PMTPOPPP
U food(-  vegetable	PJXPNPPP
U food(-  waffle	MTOPPPPP
U food(-  wrap	RJUPOPPP
U food(- and butter	UMOPPPPP
U food(- with springwater	PJVPPPPP
U food-)  #unitbox	PPTPLPPP
U food-)  broth	PPVPKPPP
U food-)  cabbage	PUPPLPPP
U food-)  carrot	PUOPMPPP
U food-)  energy	RNLPUPPP
U food-)  flavored	POVPKPPP
U food-)  from	NMOPWPPP
U food-)  green	PTPPMPPP
U food-)  honey	PTPPMPPP
U food-)  lettuce	PSRPKPPP
U food-)  miso	PVPPJPPP
U food-)  onion	PONPSPPP
U food-)  pea	PUPPKPPP
U food-)  rice	PJOPWPPP
U food-)  style	WPPPIPPP
U food-)  vegetable	PRRPKPPP
U food-) and onion	PSSPJPPP
U food-) stop at	SPRPKPPP
U food-) with egg	OPWPJPPP
U food-- and pea	PTPPLPPP
U food-- and vinegar	PPTPLPPP
U food1  #02	VJPPPPPP
U food1  #03	WOOPKPPP
U food1  beach	KUPPPPPP
U food1  broth	OOTPNPPP
U food1  candy	VKPPPOPP
U food1  cooked	PTPPMPPP
U food1  cooker	JVPPPPPP
U food1  cooky	KWPPPPPP
U food1  fried	KUPPPPPP
U food1  ham	LVOPPPPP
U food1  like	TLPPPPPP
U food1  lime	OPUPMPPP
U food1  pan	KTPPRPPP
U food1  ricotta	MTPPPPPP
U food1  simmered	TLPPPPPP
U food1  to	WOPPLPPP
U food1  valley	HXPPQPPP
U food1  vanilla	KSSPPPPP
U food2  #02	UKPPPPPP
U food2  #exactg	LMSPTPPP
U food2  #unitglass	PSRPLPPP
U food2  #w1	KTSPOPPP
U food2  at	KTOPRPPP
U food2  boiled	UKPPPPPP
U food2  coconut	NVPPMPPP
U food2  coffee	NUOPMPPP
U food2  cooked	WMOPMPPP
U food2  cure	TPPPLPPP
U food2  eggplant	TPOPMPPP
U food2  filled	KTOPTPPP
U food2  focaccia	KUPPPPPP
U food2  free	NUPPMPPP
U food2  fried	ZMNPKPPP
U food2  from	KTOPRPPP
U food2  frylight	TLPPPPPP
U food2  grape	SMPPPPPP
U food2  kimchi	OWOPKPPP
U food2  light	SMPPPPPP
U food2  mango	UKRPNPPP
U food2  march	LTPPPPPP
U food2  meat	MRUPLPPP
U food2  off	SMPPPPPP
U food2  only	LNWPOPPP
U food2  pork	OPKPUPPP
U food2  potato	MRMPUPPP
U food2  red	UJRPNPPP
U food2  shake	LTPPPPPP
U food2  side	LWNPPPPP
U food2  up	XOMPLPPP
U food2  vanilla	KVOPQPPP
U food2  yogurt	PPVPKPPP
U food2 and onion	LRTPNPPP
U food2 with blanket	LTPOQPPP
U food2 with rice	KPUPQPPP
U food3  #exactg	JOTPSPPP
U food3  #exactml	OWOPKPPP
U food3  at	PMOPUOPP
U food3  bacon	WKOPPPPP
U food3  baguette	OOLPUPPP
U food3  bean	MQTPNPPP
U food3  bowl	NQNPUPPP
U food3  chaan	VPMPMPPP
U food3  chicken	LSIPXPPP
U food3  energy	UKPPPPPP
U food3  had	XIPPPPPP
U food3  icecream	SMMPTPPP
U food3  milanesa	WPPPJPPP
U food3  onion	MWMPPPPP
U food3  orange	PRTPJPPP
U food3  potato	OUOPMPPP
U food3  rice	TLKPUPPP
U food3  vide	POTPMPPP
U food3 and coconut	JPVPPPPP
U measure  #01	OPPPNMVP
U measure  #03	MUSPQMNP
U measure  #unitbowl	PPPPOVKP
U measure  #w1	WPNPKNRP
U measure  at	LPOPVPPP
U measure  bag	NPNPNOWO
U measure  bowl	MOOPLRTS
U measure  cheese	VOPPQKPP
U measure  chicken	OOPPYNNN
U measure  chip	PPNPOVMP
U measure  cola	PTPPPLPP
U measure  enchilada	VOPPPLPP
U measure  energy	TOPPQNNP
U measure  figure	SOOPRKQP
U measure  fish	UQPPPJPP
U measure  french	PPPPNUNP
U measure  greek	UMPPPMPP
U measure  had	VPPPLOOP
U measure  iced	MNPPTUKP
U measure  milk	ONPPNWOP
U measure  no	RPOPKMXP
U measure  nonfat	POPPNUNP
U measure  oat	NTSPPLPP
U measure  orange	LNPPPVPP
U measure  packet	MOPPPTPP
U measure  pan	MUPPPNPP
U measure  pepper	OUPPPKPP
U measure  plate	MOPPOPPU
U measure  popcorn	KPPPQTPP
U measure  pork	PLOPQTPP
U measure  potato	YQPPPHOP
U measure  quartersugar	PPOPMOTP
U measure  red	OVPPMNPP
U measure  rice	PQOPPUKP
U measure  shrimp	PTPPQKPP
U measure  soup	OPOPWMOP
U measure  sweet	PLPPPTPP
U measure  tea	TORPONNP
U measure  thing	LPOPOPVP
U measure  truth	MXPPPKPP
U measure  up	MPPPTPPP
U measure  vanilla	OOOPTQNP
U measure  water	PYPPOIPP
U measure  white	PVQPSINP
U measure  wonton	PWPPPJPP
U measure ^ ^	NOQOQNSQ
U measure and a	OOSPTOMP
U measure with a	NPPPLPVP
U measure()  \u4ed4\u7fc5	PUPPPKPP
U milk(-  latte	NUOPOOPP
U milk(-  milk	OKNPYPOP
U seller  #02	VJPPPPPP
U seller  #03	UKPPPPPP
U seller  #unitpiece	TJPPRPPP
U seller  chicken	LTPPQPPP
U seller  had	UKPPPPPP
U seller  medium	YGPPPPPP
U seller(-  chicken	MSOPQPPP
U seller(-  hot	VJPPPPPP
U unknown--  bun	XPOPJPPP
U unknown1  #01	KPPPVPPP
U unknown1  bun	JPXPMPPP
U unknown1  crust	LTPPPPPP
U unknown1  harvest	MTPPPPPP
U unknown1  sauce	TPOPLPPP
U unknown2  cracker	KVPPPPPP
U unknown2  from	UPOPMPPP
U unknown2  ride	MPPPTPPP
U unknown2  tree	JSSPOPPP
U unknown2 and turf	LTPPPPPP
U unknown3  #01	VKPPOPPP
U unknown3  #02	YKPPMPPP
U unknown3  #03	UNNPOPPP
U unknown3  #04	ZKNPMPPP
U unknown3  #exactg	GZNPSOPP
U unknown3  #exactkg	TLPPPPPP
U unknown3  #unitcan	MSRPNPPP
U unknown3  #unitpack	NOKPWPPP
U unknown3  aka	LNOPWPPP
U unknown3  banana	YKOPNPPP
U unknown3  boiled	XHPPPPPP
U unknown3  bowl	MOOPTPPP
U unknown3  bread	KSPPRPPP
U unknown3  broccoli	WNOPLPPP
U unknown3  congee	ITOPSPPP
U unknown3  cup	WIPPPPPP
U unknown3  curry	UKPPPPPP
U unknown3  doughnut	LTPPPPPP
U unknown3  energy	YGPPPPPP
U unknown3  figure	XJNPOPPP
U unknown3  fresh	JTPPRPPP
U unknown3  had	VKPPPPPP
U unknown3  honey	RLNPTPPP
U unknown3  iced	LSPPQPPP
U unknown3  item	SNRPMPPP
U unknown3  made	SMPPOPPP
U unknown3  mango	JVPPPPPP
U unknown3  martini	LUPPPPPP
U unknown3  nasi	VJPPPPPP
U unknown3  noodle	SRNPMPPP
U unknown3  nut	MVPPNPPP
U unknown3  oat	KVPPPPPP
U unknown3  oil	NOOVOPPP
U unknown3  queue	SMPPPPPP
U unknown3  rice	\\KNMOPPP
U unknown3  salad	KOSPSPPP
U unknown3  sauce	IRRSQPPP
U unknown3  soup	JWOPPPPP
U unknown3  sugar	JOOSTPPP
U unknown3  tuna	KTPPRPPP
U unknown3  \u83dc	LQPTPPPP
U unknown3 and chocolate	UKPPPPPP
U unknown3 comma pork	LUPPPPPP
Uand a  episode	VPPPOKPP
Uand a  ting	LPPPPUPP
Uand a  walk	SPPPPMPP
Uand detail  carrot	OMRPSPPP
Uand detail  lemon	PRPPNPPP
Uand detail  soy	OVPPKPPP
Uand detail  vegetable	JOQPVPPP
Uand detail(-  bean	PVNPMPPP
Uand detail(-  coke	PMPPSPPP
Uand detail(-  onion	PIQPVPPP
Uand detail(-  pepper	PJQPUPPP
Uand detail(-  rice	PWKPNPPP
Uand detail(-  sugar	PNPPTPPP
Uand food()  #exactg	PXNPKPPP
Uand food()  after	MUPPNPPP
Uand food()  at	PXRPHPPP
Uand food()  baguette	PLOPUPPP
Uand food()  brioch	PNPPRPPP
Uand food()  energy	PWPPIPPP
Uand food()  flatbread	PKPPVPPP
Uand food()  focaccia	PLPPTPPP
Uand food()  for	NWPPLPPP
Uand food()  juice	PSRPKPPP
Uand food()  no	SUMPKPPP
Uand food()  pita	PKPPVPPP
Uand food()  roll	PLOPUPPP
Uand food()  sandwich	PMLPWPPP
Uand food()  wrap	PLPPTPPP
Uand food() and a	PTQPLPPP
Uand food() and potato	PLOPUPPP
Uand food() comma homemade	PKOPUPPP
Uand food() with a	PHPPXPPP
Uand food() with gravy	PMPPTPPP
Uand food() with mushroom	PLPPTPPP
Uand food(-  bagel	PMPPSPPP
Uand food(-  cheese	PMPPSPPP
Uand food(-  cream	PKOSTPPP
Uand food(-  juice	PULPOPPP
Uand food(-  rice	PUOPMPPP
Uand food(-  roll	PLPPTPPP
Uand food-)  #exactg	PLOPUPPP
Uand food-)  water	PPTPLPPP
Uand food-) and a	PLPPTPPP
Ucolon #02  egg	NPPPPVMP
Ucolon #exact  dry	PPPPPLUP
Ucolon #exact  each	PPPPPMTP
Ucolon #exact  raw	PPPPPLTP
Ucolon food()  is	TPLPPPPP
Ucolon food() and green	PPLPUPPP
Ucolon food(-  sauce	PUKPPPPP
Ucolon food2  rice	LOZPLPPP
Ucolon unknown1  fear	LPPPTPPP
Ucomma #02  them	MPPPPOSP
Ucomma #exact  cooked	PPPPPKVP
Ucomma #exact ^ ^	NOPPOMVQ
Ucomma #unit ^ ^	OOOPPMTS
Ucomma #w0  avocado	OPNPPUOP
Ucomma #w0  coffee	VPPPPLOP
Ucomma #w0  lager	UPPPPMOP
Ucomma #w0  now	NPPPPOUN
Ucomma #w2 ^ ^	NPPPONSS
Ucomma a  latte	LPPPPUPP
Ucomma asize  #w1	NPOPPMVP
Ucomma chatter  #exactg	UPMPOPPP
Ucomma chatter  chopped	LPUPPPPP
Ucomma chatter  cold	UPNPMPPP
Ucomma chatter  cooked	OPKPWPPP
Ucomma chatter  dried	NPLPWPPP
Ucomma chatter  frozen	MPXPLPPP
Ucomma chatter  grain	MPMPVPPP
Ucomma chatter  into	NPTPNPPP
Ucomma chatter  made	LPMPWPPP
Ucomma chatter  restaurant	JPVPOPPP
Ucomma chatter  room	JPVPPPPP
Ucomma chatter  sliced	MPVPMPPP
Ucomma chatter  was	TPOPNPPP
Ucomma chatter comma homemade	KPPPUPPP
Ucomma chatter with vegetable	LPOPUPPP
Ucomma detail  added	MOMPXPPP
Ucomma detail  egg	JPWPPPPP
Ucomma detail  for	IPQPWPPP
Ucomma detail  from	TPQPKPPP
Ucomma detail  frozen	OOKPXPPP
Ucomma detail  grain	MPNPUPPP
Ucomma detail  not	NPQTLPPP
Ucomma detail  only	NPUPNPPP
Ucomma detail  style	MPMPWPPP
Ucomma detail  toast	KVOPPPPP
Ucomma detail  up	SPOPNPPP
Ucomma detail  warm	SPMPPPPP
Ucomma detail ^ ^	MNRPTPPP
Ucomma detail and simple	VPKPOPPP
Ucomma detail and sweet	UPMPNPPP
Ucomma detail colon #exactg	OPUPMPPP
Ucomma detail comma baked	PPLPTPPP
Ucomma detail comma before	NPVPLPPP
Ucomma detail comma fat	PPLPVPPP
Ucomma detail comma green	NPLPUPPP
Ucomma detail comma plain	PPSPNPPP
Ucomma detail comma which	OPKPXPPP
Ucomma detail() comma homemade	POLPVPPP
Ucomma detail(-  chicken	PUMPOPPP
Ucomma detail(-  chocolate	PUNPMPPP
Ucomma detail(-  milk	PNTPOPPP
Ucomma detail(-  salad	PUKPPPPP
Ucomma detail(-  tofu	PKVPPPPP
Ucomma detail(-  wine	PKVPOPPP
Ucomma food()  #01	NWLOPPPP
Ucomma food()  #02	PUMPNPPP
Ucomma food()  #exactg	P\`DOMPPP
Ucomma food()  #exactml	PXKPOPPP
Ucomma food()  #unitcup	OVMPOPPP
Ucomma food()  #unitslice	PTLPPPPP
Ucomma food()  #unittablespoon	PTLPPPPP
Ucomma food()  #w1	OKXPNPPP
Ucomma food()  #x2	PVKPPPPP
Ucomma food()  battered	PMTPOPPP
Ucomma food()  coated	POVPKPPP
Ucomma food()  crop	UONPNPPP
Ucomma food()  energy	LZJPPPPP
Ucomma food()  filled	QKYPKPPP
Ucomma food()  flavored	OKQPUPPP
Ucomma food()  had	XNJPPPPP
Ucomma food()  like	UKPPPPPP
Ucomma food()  rolled	PKVPOPPP
Ucomma food()  sauce	PMOPTPPP
Ucomma food()  too	PVJPPPPP
Ucomma food()  top	OOMPTPPP
Ucomma food()  was	]LIPOPPP
Ucomma food()  wrapped	OMWPNPPP
Ucomma food() and a	OVNPMPPP
Ucomma food() and cabbage	PUOPMPPP
Ucomma food() and onion	PNMPUPPP
Ucomma food() and pork	PNJPWPPP
Ucomma food() and potato	PNLPVPPP
Ucomma food() and vegetable	PMOPTPPP
Ucomma food() colon #exactg	PVLPOPPP
Ucomma food() comma #01	PTNPNPPP
Ucomma food() comma banana	PNTPNPPP
Ucomma food() comma lime	TMPPPPPP
Ucomma food() comma vegetable	PINPYPPP
Ucomma food() with a	PLXPMPPP
Ucomma food() with side	QVKPNPPP
Ucomma food(-  ball	PMSPOPPP
Ucomma food(-  bun	PUIPSPPP
Ucomma food(-  curry	PMSPPPPP
Ucomma food(-  dip	PVLPOPPP
Ucomma food(-  grey	PKVPPPPP
Ucomma food(-  iced	PUKPPPPP
Ucomma food(-  pancake	PJVPPPPP
Ucomma food(-  rice	RKSPPPPP
Ucomma food(-  shrimp	PKUPPPPP
Ucomma food2  #exactg	NXKPOPPP
Ucomma food2  kiss	UONPNPPP
Ucomma food2  removed	MPYPKPPP
Ucomma food3  rican	OONPUPPP
Ucomma food3  style	LPOPUPPP
Ucomma food3 comma #exactg	OOLPVPPP
Ucomma measure  bowl	RPNPPLSR
Ucomma measure  crust	LOOP[NNO
Ucomma measure  rice	POPPPTOO
Ucomma measure  size	MPOPPPUO
Ucomma measure  whey	PPMPPUOP
Ucomma measure comma #exactg	OPQPTOMP
Ucomma unknown1  added	IPPPXPPP
Ucomma unknown1  bake	MPPPSPPP
Ucomma unknown1  cheese	LPPPUPPP
Ucomma unknown1  noodle	LPPPTPPP
Ucomma unknown1  regret	SPPPMPPP
Ucomma unknown1  rice	UPPPKPPP
Ucomma unknown1  sauce	NPPPTPPP
Ucomma unknown2 ^ ^	MOUPOPPP
Ucomma unknown3  #exactg	KYOPOPPP
Uline food() ^ ^	OSQPOPPP
Uline unknown3 ^ ^	LUOPPPPP
Ustop #exact comma #02	PPPPPMSP
Ustop #w0  extra	OPPPPTMP
Ustop #w1  more	LPPPPRSP
Ustop detail(-  chicken	PMOPTPPP
Ustop detail(-  rice	OWLPOPPP
Ustop food()  #exactg	OZLPLPPP
Ustop food() ^ ^	NTLPRPPP
Ustop food(-  noodle	PJVPPPPP
Ustop food(-  rice	PKVPPPPP
Ustop unknown1  sauce	MPPPTPPP
Uwith #unit ^ ^	UPPPPQLN
Uwith #w2  egg	POLPOVOP
Uwith a  biscuit	UPPPPLPP
Uwith a  bun	NPPPOTPP
Uwith a  crisp	LPPPPTPP
Uwith a  egg	LPPPPVPP
Uwith a  everything	LPPPVOPP
Uwith a  grain	WPPPPJPP
Uwith a  kaiser	NPPPMUPP
Uwith a  paratha	TPPPPLPP
Uwith a  potato	LPPPTQPP
Uwith a  roll	OPPPVKPP
Uwith a  traffic	RPPPPNPP
Uwith a  wine	TPPPPLPP
Uwith aunit  a	SPPPPMPP
Uwith aunit  salt	VPPPPJPP
Uwith aunit ^ ^	SPPPSMNP
Uwith chatter  butter	JPRPUPPP
Uwith chatter  vegetable	KPRPSPPP
Uwith chatter ^ ^	UNROMPOP
Uwith chatter line #exactg	KPVPOPPP
Uwith chatter with sauce	MPOPTPPP
Uwith chatter(-  spray	PNMPVPPP
Uwith detail  beef	OLUPQPPP
Uwith detail  bun	PPKPVPPP
Uwith detail  butter	OYKPMPPP
Uwith detail  cheese	NQLPVPPP
Uwith detail  chicken	MNVPOPPP
Uwith detail  creamy	PPLPUPPP
Uwith detail  egg	VMNPOPPP
Uwith detail  meat	KPOPWPPP
Uwith detail  pea	PMTPPPPP
Uwith detail  peanut	OMVPOPPP
Uwith detail  pepper	NNUPPPPP
Uwith detail  pork	OOUPOPPP
Uwith detail  sweetener	ONNPUPPP
Uwith detail  syrup	MPVPMPPP
Uwith detail  tofu	OMUPOPPP
Uwith detail()  cheese	OOSPPPPP
Uwith detail(-  chicken	PMVPNPPP
Uwith detail(-  chocolate	PKWPOPPP
Uwith detail(-  chutney	PVLPOPPP
Uwith detail(-  duck	PKVPPPPP
Uwith detail(-  potato	PSMPPPPP
Uwith detail(-  rice	PXJPOPPP
Uwith detail(-  water	PLTPPPPP
Uwith detail--  pork	PQMPTOPP
Uwith food()  #exactg	ONTPOPPP
Uwith food()  #w1	PWJPPPPP
Uwith food()  added	OTMPQPPP
Uwith food()  at	PUOONPPP
Uwith food()  baked	OJXPOPPP
Uwith food()  bean	PKWPOPPP
Uwith food()  cereal	PMMPVPPP
Uwith food()  cracker	PSMPPPPP
Uwith food()  dip	OXJPOPPP
Uwith food()  dipping	PUKPPPPP
Uwith food()  filling	NKYPNPPP
Uwith food()  from	UONPNPPP
Uwith food()  hill	UOLPPPPP
Uwith food()  hummus	PKVPPPPP
Uwith food()  inside	MJYPPPPP
Uwith food()  lane	WMNPOPPP
Uwith food()  pea	PMTPOPPP
Uwith food()  pepper	PJVPPPPP
Uwith food()  sauce	ORLPSPPP
Uwith food()  scallion	PWKPOPPP
Uwith food()  street	XNKPOPPP
Uwith food()  to	MZKPOPPP
Uwith food()  tofu	PMTPOPPP
Uwith food()  topping	NVLPPPPP
Uwith food()  type	PPKPUPPP
Uwith food() and #02	RUJPOPPP
Uwith food() and a	OXLPMPPP
Uwith food() and baby	PMSPPPPP
Uwith food() and bacon	PJUPQPPP
Uwith food() and broccoli	PRNPPPPP
Uwith food() and brown	PULPPPPP
Uwith food() and carrot	PLTPPPPP
Uwith food() and cauliflower	PKUPPPPP
Uwith food() and chamoy	PTLPPPPP
Uwith food() and cheese	OKWPOPPP
Uwith food() and cherry	PTLPPPPP
Uwith food() and cilantro	PKUPPPPP
Uwith food() and dark	PONPSPPP
Uwith food() and dried	PLUPOPPP
Uwith food() and egg	OG\\POPPP
Uwith food() and gruyere	PLTPPPPP
Uwith food() and her	WKNPPPPP
Uwith food() and honey	PVJPPPPP
Uwith food() and i	LVNPPPPP
Uwith food() and kimchi	PNRPPPPP
Uwith food() and margarine	PLPPTPPP
Uwith food() and meat	PJSPSPPP
Uwith food() and mince	PMSPPPPP
Uwith food() and minced	PKUPPPPP
Uwith food() and pesto	PTLPPPPP
Uwith food() and pickle	PNRPPPPP
Uwith food() and pita	OTMPPPPP
Uwith food() and strawberry	PTLPPPPP
Uwith food() and syrup	OROPPPPP
Uwith food() and tomato	OKSPTPPP
Uwith food() and vegetable	PKQPTPPP
Uwith food() and wedge	PULPPPPP
Uwith food() and white	POLPUPPP
Uwith food() and yogurt	PWJPOPPP
Uwith food() comma #exactg	PNHPZPPP
Uwith food() comma #w0half	OUPPLPPP
Uwith food() comma cheese	POKPVPPP
Uwith food() comma cucumber	PMSPPPPP
Uwith food() comma egg	PMUPOPPP
Uwith food() comma fat	PPLPTPPP
Uwith food() comma homemade	PNNPTPPP
Uwith food() comma i	PUNPOPPP
Uwith food() comma no	PTKPRPPP
Uwith food() comma shrimp	POSPNPPP
Uwith food() comma tomato	POKPUPPP
Uwith food() stop a	OUMPOPPP
Uwith food() with light	PSJPSPPP
Uwith food() with middle	NKWPPPPP
Uwith food() with top	OWLPOPPP
Uwith food(-  beer	PLUPPPPP
Uwith food(-  bread	OUJPRPPP
Uwith food(-  cake	PKVPOPPP
Uwith food(-  cheese	PTPPNPPP
Uwith food(-  chicken	PLTPPPPP
Uwith food(-  chutney	PUKPOPPP
Uwith food(-  cream	PYJPOPPP
Uwith food(-  curry	PWKPOPPP
Uwith food(-  dip	PTMPOPPP
Uwith food(-  egg	RIUPOPPP
Uwith food(-  floss	PULPOPPP
Uwith food(-  glace	PKUPPPPP
Uwith food(-  icing	PMPPTPPP
Uwith food(-  impit	PKUPPPPP
Uwith food(-  jelly	PULPOPPP
Uwith food(-  juice	PNTPNPPP
Uwith food(-  meat	PSLPRPPP
Uwith food(-  noodle	PORPPPPP
Uwith food(-  poh	PJVPPPPP
Uwith food(-  pok	PLTPPPPP
Uwith food(-  pork	PJVPPPPP
Uwith food(-  rib	PVKPOPPP
Uwith food(-  salad	PTMPPPPP
Uwith food(-  tofu	PVKPOPPP
Uwith food(-  tortilla	PORPPPPP
Uwith food(-  vera	PTLPPPPP
Uwith food(-  water	PJVPPPPP
Uwith food(-  white	TKSPOPPP
Uwith food(- and onion	PMTPPPPP
Uwith food-)  #exactg	PJMPZPPP
Uwith food-)  for	POOPTPPP
Uwith food-) and a	PVNPMPPP
Uwith food-) and cheese	PTNPOPPP
Uwith food-) comma #exactg	ONNPUPPP
Uwith food2  bun	PPLPTPPP
Uwith food2  butter	MWMPOPPP
Uwith food2  lane	TOOPOPPP
Uwith food2  plum	OUMPOPPP
Uwith food2 with all	PPUPLPPP
Uwith food3  sauce	NVMPPPPP
Uwith measure  fruit	OPMPVOPP
Uwith measure ^ ^	ZONPNOMO
Uwith measure and reducedfat	OPMPUOPP
Uwith measure(-  fry	PTMPPPPP
Uwith unknown2 ^ ^	UNMOQPOP
Uwith unknown3  sugar	NVLPPPPP
Uwith unknown3 ^ ^	TOQONPOP
V #0,02  ^ ^	NLPPPWPP
V #0.02  ^ ^	PMPPNUPP
V #0/00  ^ ^	RMOPOWMP
V #0/00 ^ ^ ^	NOOOOOTS
V #01   #w0half	PPPPPTLP
V #01   after	MPPPPTPP
V #01   at	KPPPPUPP
V #01   ball	PPPPPULP
V #01   butter	OPPPPNSP
V #01   egg	PPPPPVJP
V #01   milk	PPPPPKUP
V #01   naan	PPPPPULP
V #01   oil	PPPPPLUP
V #01  comma #exactg	PPPPPKVP
V #01 colon ^ ^	TPPPPONP
V #01 stop line #02	SOPPPMPP
V #02   #03	OPPPPLVP
V #02   #05	UPPPPNNP
V #02   #exactg	POPPOMVP
V #02   a	PPPPPUKP
V #02   banana	URPPPIPP
V #02   before	UPPPPPLP
V #02   carrot	NPPPPUMP
V #02   egg	JOPPP]JP
V #02   hot	PPPPUPKP
V #02   milk	OPPPSIVP
V #02   o	PPPPPKUP
V #02   omelette	PYPPPGPP
V #02   onion	NPPPPUNP
V #02   pale	PUPPPKPP
V #02   pizza	PWPPPIPP
V #02   roti	PPPPPZGP
V #02   sausage	OPPPPUMP
V #02   sorry	WPPPPIPP
V #02   wrap	TPPPPLPP
V #02  ^ ^	MOQPPUNP
V #02  stop m	TPPPPLPP
V #02 colon ^ ^	NPPPUONP
V #02 stop ^ ^	VPPPPOLP
V #02 with ^ ^	NPPPSNRP
V #03   #01	OPPPPUMP
V #03   #03	WOPPPLOP
V #03   fry	LPPPPTPP
V #03   meal	PWPPPIPP
V #03  and #02	MPPPPUOP
V #03  and a	MPPPPSPP
V #04   #04	QPSPOONP
V #04   out	TNPPPNPP
V #04   rice	LWPPPMPP
V #04   soup	OUPPPLPP
V #04  ^ ^	JNPPPYOP
V #05   #05	KPPPLVUP
V #05   kcal	NNOPOOTS
V #05  ^ ^	VKUOKROP
V #exact   #03	TPPPPLPP
V #exact   #exactg	WPPPMNPO
V #exact   #exactml	PPPPOUMP
V #exact   almond	NPPPSOMS
V #exact   chocolate	PPPPPWIP
V #exact   egg	OPPPPORP
V #exact   energy	ZPPPPGOP
V #exact  ^ ^	OOPPQTKQ
V #exact  with #exactg	PPPPPTMP
V #unit   #exactg	POPPPKWP
V #unit   #unitcup	PPPPOPRP
V #unit   #unitglass	PPPPPJVP
V #unit   at	NMPPPVPP
V #unit   ayam	PPPPPMSP
V #unit   bread	PPPPPSMP
V #unit   chicken	PTPPPQKP
V #unit   chip	PPPPPVJP
V #unit   corn	PTPPPJRP
V #unit   f	TPPPPLPP
V #unit   fry	PPPPPQOP
V #unit   had	UPPPPPKP
V #unit   hot	PPTPPPLP
V #unit   kimchi	PPPPPJVP
V #unit   leaf	PNPPPSOP
V #unit   milk	POPPPNTP
V #unit   nugget	NPPPPVLP
V #unit   olive	PPPPPSNP
V #unit   rice	PPPPPWJP
V #unit   roll	PPPPPMSP
V #unit   salt	PWPPPHPP
V #unit   tea	PPPPPMSP
V #unit  ^ ^	NNQPPVMP
V #unit  and a	OQPPPUKP
V #unit  with cob	PPPPPTLP
V #unit ^ ^ ^	QOPPNOQS
V #unit and ^ ^	PPPPPKUP
V #unit with ^ ^	OPPPONTP
V #w0   #03	OPPPOPTN
V #w0   #w0half	XPPPPJNP
V #w0   at	VPOPPPKP
V #w0   rice	OPPPPVKP
V #w0   tea	WPPPPLOP
V #w0  ^ ^	SNROOTKP
V #w0  comma i	MPPPPUPO
V #w0  with a	UPPPPKPP
V #w0 stop ^ ^	UPPPPPMO
V #w0 with ^ ^	LPOPPNXO
V #w1   #w1	WPPPOMMP
V #w1   apple	RPPPSMNP
V #w1   bean	UPPPPLPP
V #w1   cooky	VPPPPLNP
V #w2   dumpling	PSPPPNPP
V #w2   for	QOPPPLPT
V #w2   little	NMPPPVPP
V #w2   no	TPPPPLPP
V #w2   omelette	OUPPPMPP
V #w2   soup	PSPPSLOP
V #w2   sugar	PPWPMNOP
V #w2   tortellini	PTPPPLPP
V #w2   \u997a\u5b50	OVPPPKPP
V #w2  ^ ^	ROOPNSPO
V #w2  with a	XOPPPIPP
V #w3   #w3	UOPPPLPP
V #w3   rice	MXPPPKPP
V #w3   shrimp	OOPPPRPP
V #w3   soup	PSPPRKOP
V #w3  ^ ^	RNPPONTP
V #w4  ^ ^	MMPPPURP
V a   #03	HPPPPXPP
V a   #exactg	UPPPPKPP
V a   #exactoz	IPPPPWPP
V a   #w2	JPPPPVPP
V a   affair	VPPPPJPP
V a   at	LPPPPVOP
V a   bar	LPPPPTPP
V a   bowl	JPPPPVPP
V a   branch	SPPPPMPP
V a   breakfast	VPPPPKPP
V a   bubbling	MPPPPSPP
V a   bun	SPPPPMPP
V a   cheeseburger	LPPPPTPP
V a   cup	KPPPPUPP
V a   dinner	YPPPPGPP
V a   hungover	VPPPPJPP
V a   i	QPPPPLTP
V a   latte	KPPPPUPP
V a   lunch	VPPPPJQP
V a   meal	SPPPPMPP
V a   melt	UPPPPKPP
V a   potato	RPPPPNPP
V a   rice	TPPPPLPP
V a   salad	JOPPPXPP
V a   sized	KPPPPSRP
V a   slice	IPPPPUSP
V a   steak	KPPPPUPP
V a   sunday	RPPPPOPP
V a   sweet	MPPPPSPP
V a   turkey	LPPPPTPP
V a   while	LPPPPUPP
V a  and a	HPPPPYPP
V a  and i	VPPPPJPP
V a  and like	KPPPPUPP
V a  comma i	SPPPPMPP
V a  comma no	XPPPPHPP
V a  stop extra	KPPPPUPP
V a  stop had	VPPPPJPP
V a  with my	WPPPPIPP
V a ^ ^ ^	NPPPRNSP
V a with ^ ^	OOPPPKWP
V aunit   #exactg	SPPPPMPP
V aunit   cheese	MPPPPVNP
V aunit   sub	NWPPPKPP
V aunit  and a	LPPPOVPP
V aunit  and ate	UPPPPKPP
V aunit  with mum	SPPPPMPP
V aunit ^ ^ ^	OOPPPNQS
V chatter   #01	LWPPMPPP
V chatter   #02	JVPPQPPP
V chatter   #05	WLPPOPPP
V chatter   #w0shared	JSPPSPPP
V chatter   #w2	LPPPTPPP
V chatter   aka	JVPPPPPP
V chatter   alien	MPPPSPPP
V chatter   almond	JVPPPPPP
V chatter   bar	ULPPOPPP
V chatter   bread	UMPPOPPP
V chatter   cheese	HTPRRPPP
V chatter   coffee	VLPPNPPP
V chatter   dosirak	KUPPPPPP
V chatter   eat	IWPPPPPP
V chatter   energy	YHPPPPPP
V chatter   ess	KPPPUPPP
V chatter   filled	LUPPPPPP
V chatter   for	SLTPNPPP
V chatter   from	LVPPOPPP
V chatter   green	IXPPOPPP
V chatter   icecream	UOPPLPPP
V chatter   idli	LTPPPPPP
V chatter   latte	KWPPOPPP
V chatter   mango	SMPPPPPP
V chatter   milk	KWPNPPPP
V chatter   mint	IVPPPPPP
V chatter   no	IRVPOPPP
V chatter   pistachio	KUPPPPPP
V chatter   pudding	KUPPPPPP
V chatter   sandwich	JTPPSPPP
V chatter   sauce	TPNPOPPP
V chatter   small	KQPPTPPP
V chatter   soup	XJPPNPPP
V chatter   toast	PPPPPPPP
V chatter   today	SOPPNPPP
V chatter   tomato	UNOPNPPP
V chatter   topped	LSPPQPPP
V chatter   up	WNOPLPPP
V chatter  comma vegetarian	MPPPSPPP
V chatter  comma which	KPPPUPPP
V chatter comma ^ ^	HRPPVPPP
V chatter with  chocolate	UPPPLPPP
V chatter with  curd	UPPPKPPP
V chatter with  paste	TPPPMPPP
V chatter()   energy	WJPPPPPP
V chatter(-   box	TLPPPPPP
V chatter(-   energy	WIPPPPPP
V chatter(-   figure	WLPPMPPP
V chatter(-  with egg	NUPPNPPP
V detail   #02	USJPNPPP
V detail   #exactg	POUPMPPP
V detail   #exactml	NNSRPPPP
V detail   #unitbowl	MUOPOPPP
V detail   #unititem	KSOPSPPP
V detail   #unitslice	NSMPRPPP
V detail   #w0half	NOOPUPPP
V detail   a	XHPPPPPP
V detail   almond	TQLPPPPP
V detail   am	PPUPKPPP
V detail   apple	LSNPSPPP
V detail   at	RNRPNPPP
V detail   beef	LROPTPPP
V detail   biscuit	VJPPPPPP
V detail   bread	KSSPPPPP
V detail   bun	LOUPPPPP
V detail   cabbage	MSRPOPPP
V detail   cheese	MRQPQPPP
V detail   cherry	POLPUPPP
V detail   chili	VLOPPPPP
V detail   chocolate	ONMPVPPP
V detail   crab	LTPPPPPP
V detail   cream	PRSPKPPP
V detail   cup	KPQPTPPP
V detail   cupcake	LTOPQPPP
V detail   curry	WJPPPPPP
V detail   dinner	KPPPVPPP
V detail   dressing	OTOPNPPP
V detail   dumpling	LTPPPPPP
V detail   energy	LSOPRPPP
V detail   filled	KUOPQPPP
V detail   french	TLPPPPPP
V detail   icecream	OQMPSPPP
V detail   juice	NPNPUOPP
V detail   latte	SLMPUPPP
V detail   lemon	MUNSMPPP
V detail   lentil	OQPPPPPP
V detail   milk	NRNPSPPP
V detail   min	UOLPOPPP
V detail   mozzarella	TLPPPPPP
V detail   my	WMMPPPPP
V detail   no	NTRPLPPP
V detail   over	TPLPQPPP
V detail   pie	VJPPPPPP
V detail   pizza	JVPPPPPP
V detail   popcorn	LSNPSPPP
V detail   potato	PVOPLPPP
V detail   raw	OPWPJPPP
V detail   salmon	NSPPPPPP
V detail   shake	LTPPPPPP
V detail   shrimp	KWNPPPPP
V detail   small	NRTPMPPP
V detail   sugar	RPKPSPPP
V detail   tea	LSNPSPPP
V detail   water	NWOONPPP
V detail   whole	OOWPKPPP
V detail  and a	OSJPUPPP
V detail  comma #exactg	IWNPSPPP
V detail  line #unittablespoon	PMTPPPPP
V detail  with a	ULPPPPPP
V detail  with brisket	LUPPPPPP
V detail  with it	NOTPPPPP
V detail  with shrimp	MSPPPPPP
V detail and  mary	POTPMPPP
V detail and ^ ^	MPNPUPPP
V detail comma  #exactg	LPTROPPP
V detail comma ^ ^	QPKPUPPP
V detail with  chocolate	UPPPLPPP
V detail with  egg	UPNPNPPP
V detail with  fried	KPSPRPPP
V detail with  milk	UPLPOPPP
V detail with  oil	WOKPOPPP
V detail with  walnut	IPXPOPPP
V detail with  water	VPKPPPPP
V detail with  wine	WPLPMPPP
V detail with ^ ^	ROUPKPPP
V detail()   butter	MSPPQPPP
V detail()   tea	LTRPPPPP
V detail()  ^ ^	KURPOPPP
V detail() ^ ^ ^	OSMOTPOO
V detail(-   #01	PUOPLPPP
V detail(-   #02	PVNPLPPP
V detail(-   #exactg	ORTPMOPP
V detail(-   blueberry	WIPPPPPP
V detail(-   latte	PIPPWPPP
V detail(-   nail	XIPPPPPP
V detail(-   oatmeal	PUPPKPPP
V detail(-   potato	PKNPXPPP
V detail(-   rice	PKTPQPPP
V detail(-   salad	PNOPSPPP
V detail(-   soup	PJSPSPPP
V detail(-   syrup	MTOPPPPP
V detail(-   wrap	PLPPTPPP
V detail(-  comma coconut	PQLPSPPP
V detail(-  comma ham	PKUPPPPP
V detail(-  with #w0half	PPMPSPPP
V detail(-  with chicken	ONUPNPPP
V energy   box	NPPPPLPV
V energy   meal	OPPPPVNM
V energy   store	OPPPPLPU
V energy   tea	OPPPPKPV
V energy ^ ^ ^	OOOPOOSS
V figure   aged	HXPPPPPP
V figure   ago	XKPPNPPP
V figure   cold	JVPPPPPP
V figure   egg	NSPPPPPP
V figure   energy	HXPPPPPP
V figure   garlic	LTPPPPPP
V figure   scallion	JVPPPPPP
V figure   sourdough	KUPPPPPP
V figure  ^ ^	ULSPNPPP
V food()   #03	LVNPPPPP
V food()   #exactg	KUQPOPPP
V food()   #unitbottle	SOMPQPPP
V food()   #unitbox	PPUPKPPP
V food()   #unitpack	PKUPPPPP
V food()   #unitserving	MTPPOPPP
V food()   #unitslice	NRQPOPPP
V food()   #unittablespoon	PTOPMPPP
V food()   #w0shared	PMTPOPPP
V food()   #w1	TMMORPPP
V food()   a	PTNPNPPP
V food()   are	TLPPPPPP
V food()   as	WIPPPPPP
V food()   at	UJQPQPPP
V food()   avocado	OOOPSPPP
V food()   bacon	UHSPPPPP
V food()   ball	TKOPSPPP
V food()   banana	OSMPPPPP
V food()   bar	PNMPUPPP
V food()   because	LTPPPPPP
V food()   beet	NLUPPPPP
V food()   biscuit	NTOPNPPP
V food()   boiled	NVOPMPPP
V food()   bowl	OMPPSPPP
V food()   bread	MSRPMPPP
V food()   broth	MOVPNPPP
V food()   butter	OTQPLPPP
V food()   buttered	TLPPPPPP
V food()   came	UJORPPPP
V food()   cauliflower	PLWPNPPP
V food()   cheese	QSQQJPPP
V food()   cherry	LUMPRPPP
V food()   chia	PLTPQPPP
V food()   coffee	ORNPQPPP
V food()   cold	NRMPSPPP
V food()   consult	TLPPPPPP
V food()   cream	NSTRIPPP
V food()   crunch	PPUPKPPP
V food()   cucumber	POSPOPPP
V food()   custard	PNMPUPPP
V food()   diet	PTNPOPPP
V food()   dinner	LWPPNPPP
V food()   dip	PUOPLPPP
V food()   doughnut	PMMPVPPP
V food()   durian	SMPPPPPP
V food()   fish	PPUPKPPP
V food()   for	VQPOJPPP
V food()   from	JVLPTPPP
V food()   garlic	PWNOKPPP
V food()   got	TLPPPPPP
V food()   gravy	SSPPJPPP
V food()   green	PTRPKPPP
V food()   hair	ULPPPPPP
V food()   herb	PPLPTPPP
V food()   honey	OSPPMPPP
V food()   ice	POLPUPPP
V food()   it	PLSPQPPP
V food()   just	JVPPPPPP
V food()   kid	RLNPTPPP
V food()   kimbap	TLPPPPPP
V food()   kimchi	MUQPMPPP
V food()   leaf	PKOPUPPP
V food()   lettuce	PTSPIPPP
V food()   lime	MWLPPPPP
V food()   lunch	LUQPOPPP
V food()   mask	WMMPPPPP
V food()   me	ULPPPPPP
V food()   milk	IOMP[PPP
V food()   mint	NSQPNPPP
V food()   night	SMQPOPPP
V food()   o	OMWPMPPP
V food()   oat	PGQPXPPP
V food()   off	RMOPRPPP
V food()   oil	QTOPMPPP
V food()   olive	PRUPIPPP
V food()   once	JSPSPPPP
V food()   out	IWPPPPPP
V food()   oyster	PUNPMPPP
V food()   pasta	MSLPTPPP
V food()   pea	OUMQNPPP
V food()   pepper	MRVPKPPP
V food()   pesto	NTPPNPPP
V food()   pickle	PUOPMPPP
V food()   pork	MPWPNPPP
V food()   potato	NQQPQPPP
V food()   prince	POTPLPPP
V food()   radish	PSRPKPPP
V food()   ranch	PWNPKPPP
V food()   rice	PWJPOPPP
V food()   romaine	OUNPNPPP
V food()   run	SLSPNPPP
V food()   sabrina	TNMPPPPP
V food()   sandwich	SJMPVPPP
V food()   sauce	OVQPKPPP
V food()   seed	MTRPMPPP
V food()   seltzer	PPKPTPPP
V food()   shrimp	OSSPJPPP
V food()   smoothy	PIMPZPPP
V food()   soda	POLPUPPP
V food()   sold	TLPPPPPP
V food()   soup	MUMPRPPP
V food()   spinach	OQTPLPPP
V food()   start	MSPPPPPP
V food()   sugar	OVNPLPPP
V food()   sweet	OVOPMPPP
V food()   tamagoyaki	SKSPNPPP
V food()   thin	PUPPLPPP
V food()   today	QLPPSPPP
V food()   tofu	NSPPOPPP
V food()   toner	TLPPPPPP
V food()   trimming	PPMPTPPP
V food()   tutorial	TLPPPPPP
V food()   up	MSOPRPPP
V food()   us	WIPPPPPP
V food()   vegetable	NRQPOPPP
V food()   vista	UKPPPPPP
V food()   wakame	PUMPNPPP
V food()   walk	TLPPPPPP
V food()   was	WLONOPPP
V food()   watermelon	NRPPPPPP
V food()   white	PMRPQPPP
V food()   work	TMQPNPPP
V food()   wrap	OMMPVPPP
V food()   \u5b8c	VPOPKPPP
V food()  and a	IXPPOPPP
V food()  and aunitslice	PKRPSPPP
V food()  colon #02	TLQPPPPP
V food()  comma egg	RPJPTPPP
V food()  stop a	YHPPOPPP
V food()  with #unitcup	NSOPPPPP
V food()  with #unitslice	LSOPRPPP
V food()  with cheese	MPSPPPPP
V food()  with chicken	LTPPPPPP
V food()  with cucumber	LTPPPPPP
V food()  with it	PTLPPPPP
V food()  with repeat	XHPPPPPP
V food() and  #exactg	LUSPMPPP
V food() and  a	WNKPQPPP
V food() and  at	NUSPKPPP
V food() and  came	UKPPPPPP
V food() and  egg	OLWOOPPP
V food() and  for	NTNPPPPP
V food() and  juice	PRTPJPPP
V food() and  latte	NQPPQPPP
V food() and  orange	PTOPLPPP
V food() and  potato	NRMPTPPP
V food() and  satsuma	PTPPLPPP
V food() and ^ ^	ORTQLPPP
V food() and comma a	MPUPMPPP
V food() comma  #exactg	QRKPRPPP
V food() comma  #w0two	PPSPMPPP
V food() comma  beet	NPUPMPPP
V food() comma  coconut	PJVPPPPP
V food() comma  stuck	UKPPPPPP
V food() comma  tomato	PSQMPPPP
V food() comma  was	MSPPRPPP
V food() comma and a	JQVOPPPP
V food() comma and mozzarella	POVPKPPP
V food() comma and olive	PPMPSPPP
V food() stop  had	JVPPPPPP
V food() stop  that	MSPPPPPP
V food() stop ^ ^	SOPPNPPP
V food() with  again	VJPPPPPP
V food() with  bread	MPNPTPPP
V food() with  bun	MNTPQPPP
V food() with  chickpea	KSTOOPPP
V food() with  face	WKOOPPPP
V food() with  ginger	NRPPPPPP
V food() with  lol	UOPLPPPP
V food() with  milk	LUOPPPPP
V food() with  pod	WLPOPPPP
V food() with  rice	OLTPPPPP
V food() with  sourdough	PMSPPPPP
V food() with  strawberry	JVPPPPPP
V food() with  was	PPPPPPPP
V food() with ^ ^	PSQOOPOP
V food() with and a	LTPPPPPP
V food() with and i	LTPPPPPP
V food() with stop a	UKPPPPPP
V food() with stop i	JVPPPPPP
V food(-   #01	QWMPMPPP
V food(-   #02	OWKPOPPP
V food(-   #unitbowl	PWNPJPPP
V food(-   #w1	SISPQPPP
V food(-   2	SMTPLPPP
V food(-   at	NSNPRPPP
V food(-   bagel	PJOPWPPP
V food(-   bar	PNOPSPPP
V food(-   bowl	OLQPUPPP
V food(-   broccoli	PMVPMPPP
V food(-   brown	RNUPLPPP
V food(-   candle	VJPPPPPP
V food(-   caper	PVOPKPPP
V food(-   cheese	PUNPMPPP
V food(-   cherry	PVMPMPPP
V food(-   chicken	PPUPKPPP
V food(-   chip	PNVPLPPP
V food(-   creamer	PONPSPPP
V food(-   easy	PTMPOPPP
V food(-   energy	RSRPJPPP
V food(-   flavored	PKYPKPPP
V food(-   fog	VJPPPPPP
V food(-   for	SMOPRPPP
V food(-   from	KYMPOPPP
V food(-   hot	PUOPMPPP
V food(-   ikan	PLWPMPPP
V food(-   is	ULPPPPPP
V food(-   just	TLPPPPPP
V food(-   latte	OMOPTPPP
V food(-   noodle	PPMPTPPP
V food(-   omelette	PSOPNPPP
V food(-   onion	PMTPOPPP
V food(-   pie	ONUPNPPP
V food(-   plan	UKPPPPPP
V food(-   raisin	PIWPPPPP
V food(-   regular	PNNPTPPP
V food(-   swiss	PLUPOPPP
V food(-   tea	RGNPZPPP
V food(-   while	VMOPOPPP
V food(-  and #w1	KWNPPPPP
V food(-  and a	MQOPTPPP
V food(-  and i	XHPPPPPP
V food(-  and onion	PJOPXPPP
V food(-  comma #exactg	PKPPUPPP
V food(-  stop i	FZPPPPPP
V food(-  with chicken	PNLPWPPP
V food(-  with rice	OONPTPPP
V food(- and  crisp	PUOPMPPP
V food(- and  from	ULPPPPPP
V food(- and ^ ^	PPSPNPPP
V food(- and comma i	VJPPPPPP
V food-)   #exactg	PQUPIPPP
V food-)   at	PNMPUPPP
V food-)   bean	PUOPLPPP
V food-)   broccoli	PXPPHPPP
V food-)   cheese	KPOVQPPP
V food-)   gravy	PSSPJPPP
V food-)   green	PMPPTPPP
V food-)   naan	PVPPJPPP
V food-)   poriyal	PUPPKPPP
V food-)   rice	PMSPPPPP
V food-)  ^ ^	TRLPOPPP
V food-)  line #01	PPUPKPPP
V food1   beef	IWPPPPPP
V food1   chicken	KUPPPPPP
V food1   fried	KPSPQPPP
V food1   hotcake	MTPPPPPP
V food1   living	KUPPPPPP
V food1   sweet	ORSPLPPP
V food1  ^ ^	QRROMOOO
V food1 with  milk	TPOPMPPP
V food1 with ^ ^	TPPPLPPP
V food2   #01	PVOPJPPP
V food2   #exactg	HWSPNPPP
V food2   #unitcup	LUPPPPPP
V food2   at	ULPPPPPP
V food2   bagel	MTPPPPPP
V food2   cake	HXPPQPPP
V food2   chip	LUPPPPPP
V food2   corn	UKPPPPPP
V food2   cream	TMPPPPPP
V food2   custard	MSSPMPPP
V food2   energy	KUPPPPPP
V food2   salad	LTPPPPPP
V food2   up	MVOPPPPP
V food2   yogurt	MSRPNPPP
V food2 and ^ ^	KQUPPPPP
V food2 comma ^ ^	LRNPUPPP
V food2 with  cream	OOUPNPPP
V food2 with ^ ^	VPQOJPPP
V food3   #01	NTOPOPPP
V food3   butter	UKPPPPPP
V food3   chicken	NQSPNPPP
V food3   milk	MVNPPPPP
V food3   salad	OVOPLPPP
V food3   sauce	SMSPMPPP
V food3   tea	OONPUPPP
V food3   teng	VPMPMPPP
V food3  ^ ^	VNOOPOOO
V food3 and ^ ^	KOSPSPPP
V food3 comma ^ ^	NQKPVPPP
V measure   at	KQPPRSPP
V measure   burrito	PPPPUMNP
V measure   cap	OLPPPVPP
V measure   cappuccino	NPPPOUNP
V measure   chicken	PNPPPTOP
V measure   chip	ORNPRQNP
V measure   dal	NVPPOLPP
V measure   fry	PPPPMWMP
V measure   had	UOPPPLPP
V measure   latte	NOPPPWMP
V measure   pizza	MNPPPUPP
V measure   potato	PPOPSSLP
V measure   protein	MUOPPOPP
V measure   rice	NOOPP\\GP
V measure   roasted	NOPPPUNP
V measure   seat	WPPPMMPP
V measure   small	VOPPQKPP
V measure   vanilla	OPPPPULP
V measure   wine	OZPPPGPP
V measure   yogurt	UMPPPMPP
V measure  ^ ^	KPPOLTUR
V measure  and a	JOPPLWTP
V measure  stop logging	TOPPPLPP
V measure ^ ^ ^	NOQOQNSQ
V measure and ^ ^	PPNPNNWO
V measure with ^ ^	OORPOMUP
V measure()   #exactg	SQPPPLPP
V measure()   soup	OLPPPUPP
V measure()  ^ ^	NMPPOVQO
V measure(-  and a	LSPPSPPP
V milk()  ^ ^	NQNPTOOP
V milk(-  ^ ^	OUPPMPPP
V seller   latte	UKPPPPPP
V seller   nugget	WIPPPPPP
V seller(-   bar	VJPPPPPP
V unknown--   no	VPPPKPPP
V unknown--  ^ ^	MPMPYPOP
V unknown1   coconut	MSPPPPPP
V unknown1   no	UPPPKPPP
V unknown1   pizza	MPPPSPPP
V unknown1   spaghetti	JTPPRPPP
V unknown1  ^ ^	QQSOOOOO
V unknown2   from	JVPPPPPP
V unknown2   layer	LTPPQPPP
V unknown2   tea	MQPPRPPP
V unknown2  ^ ^	LOUOROOO
V unknown3   #exactg	IWSPNPPP
V unknown3   #exactml	MTPPPPPP
V unknown3   #unitpack	KWPPOPPP
V unknown3   #unitpiece	LQOPTPPP
V unknown3   #w0half	KUPPPPPP
V unknown3   #w1	KPPPVPPP
V unknown3   apple	UKPPPPPP
V unknown3   by	SMPPPPPP
V unknown3   caramel	LTPPPPPP
V unknown3   dressing	MPVPNPPP
V unknown3   frijole	KQTPPPPP
V unknown3   garlic	KUPPPPPP
V unknown3   had	KTPPRPPP
V unknown3   juice	MTPPOPPP
V unknown3   latte	JTPPSPPP
V unknown3   lemon	NVOPMPPP
V unknown3   milk	QJSPSPPP
V unknown3   restaurant	IWPPPPPP
V unknown3   smoothy	LTPPPPPP
V unknown3   soda	NTPPOPPP
V unknown3   telur	QMNPTPPP
V unknown3   th	TMPPPPPP
V unknown3   vegetable	VJPPPPPP
V unknown3  stop #01	UKPPPPPP
V unknown3  with #01	JVPPPPPP
V unknown3  with \u73cd\u73e0	MOOPUPPP
V unknown3 and ^ ^	NNTPPPPP
V unknown3 comma  chicken	MSPPPPPP
V unknown3 with  chocolate	WNOPLPPP
V unknown3 with  egg	JROSSPPP
Vand #01  ^ ^	PPPPOTNP
Vand #unit  ^ ^	OOOPPTNP
Vand #w0  ^ ^	OONPOXOO
Vand a   egg	UPPPPKPP
Vand a   that	WPPPPIPP
Vand a   water	VPPPPJPP
Vand a  ^ ^	MOOPOWOP
Vand a  and a	KPPPPUPP
Vand chatter  ^ ^	KWTPKPPP
Vand chatter(-  ^ ^	OLRPTPPP
Vand detail   milk	OVPPKPPP
Vand detail   tea	PVPPKPPP
Vand detail  ^ ^	OSVPIPPP
Vand detail  comma medium	LPPPTPPP
Vand detail with ^ ^	VPJPPPPP
Vand detail(-   pita	PKPPUPPP
Vand detail(-   wrap	PLPPTPPP
Vand detail(-  ^ ^	OTTPJPPP
Vand energy  ^ ^	OPPPNVMO
Vand food()   bun	PMPPSPPP
Vand food()   lunch	PRPPOPPP
Vand food()   roll	PIPPWPPP
Vand food()   sandwich	PJPPVPPP
Vand food()   soup	PWOPJPPP
Vand food()   wait	UOLPPPPP
Vand food()   wrap	TLPPQPPP
Vand food() and ^ ^	PVOPLPPP
Vand food() and with gravy	PLPPTPPP
Vand food() comma  was	TOPPMPPP
Vand food() comma ^ ^	PKOPWPPP
Vand food() comma comma homemade	PMPPTPPP
Vand food() stop ^ ^	NRSPNPPP
Vand food() with  roll	PNPPRPPP
Vand food() with  sauce	PKQPTPPP
Vand food() with comma #exactg	PKPPUPPP
Vand food(-   at	PVPPKPPP
Vand food(-   bagel	PMPPSPPP
Vand food(-   panini	PMPPSPPP
Vand food(-   roll	PMPPSPPP
Vand food(-  ^ ^	OVRPLOOO
Vand food(-  comma #exactg	PMPPTPPP
Vand food(-  comma no	PIPPWPPP
Vand food-) with ^ ^	PVQPIPPP
Vand food1  ^ ^	NUQPMPPP
Vand measure  ^ ^	OORPNTOP
Vand unknown3  ^ ^	UKQPPPPP
Vcolon #02  ^ ^	SPPPPKRP
Vcolon #exact  ^ ^	PPPPPLQS
Vcolon #exact  comma #exactg	PPPPPTLP
Vcolon food() comma comma lime	WNLPPPPP
Vcomma #02  ^ ^	IOPPPNXR
Vcomma #02  comma #02	SPPPPKRP
Vcomma #exact  comma #exactg	PPPPPWKP
Vcomma #exact ^ ^ ^	NOPPOMVQ
Vcomma #unit  ^ ^	NNTPOUMO
Vcomma #unit ^ ^ ^	OOOPPMTS
Vcomma #unit comma ^ ^	PPPPPMMV
Vcomma #w0   #w0half	XPPPPJPP
Vcomma #w0  ^ ^	NOTPPMOS
Vcomma #w0  and a	MOOPPVOO
Vcomma #w1   #w1	VPPPPJPP
Vcomma #w2 ^ ^ ^	NPPPONSS
Vcomma a  and a	KPPPPVPP
Vcomma asize  ^ ^	NPOPPMVP
Vcomma chatter   mix	KPQPTPPP
Vcomma chatter   temperature	JPVPPPPP
Vcomma chatter  ^ ^	POUPOPPP
Vcomma chatter  comma #exactg	HPOPYPPP
Vcomma chatter  comma fat	NPNPUPPP
Vcomma chatter comma  was	LPTPPPPP
Vcomma chatter with ^ ^	OPOPSPPP
Vcomma detail   #exactg	PWKPOPPP
Vcomma detail   dinner	KPKPZPPP
Vcomma detail   from	UPMPNPPP
Vcomma detail   over	NOWPLPPP
Vcomma detail   vegetable	OOMPUPPP
Vcomma detail  ^ ^	STLPNPPP
Vcomma detail  colon koya	PPLPUPPP
Vcomma detail ^ ^ ^	MNRPTPPP
Vcomma detail and ^ ^	ROSPKPPP
Vcomma detail comma  added	OOKPXPPP
Vcomma detail comma  cooked	PPNOSPPP
Vcomma detail comma  my	OPWPKPPP
Vcomma detail comma  was	OPKPXPPP
Vcomma detail with  water	LPUPNPPP
Vcomma detail with and margarine	NPLPVPPP
Vcomma detail()  ^ ^	UPOPNPPP
Vcomma detail(-   #exactg	PWLPNPPP
Vcomma detail(-   #w1	PLUPPPPP
Vcomma detail(-   over	PKUPOPPP
Vcomma detail(-  comma plain	PLUPOPPP
Vcomma food()   cheese	LOVPPPPP
Vcomma food()   whole	VMNPPPPP
Vcomma food()  ^ ^	RPPPOPPP
Vcomma food()  and bottom	OOMPTPPP
Vcomma food()  comma #02	PUKPPPPP
Vcomma food()  comma #exactg	PXIPQPPP
Vcomma food()  comma which	POPPQPPP
Vcomma food() and  baguette	POMPUPPP
Vcomma food() and  filling	PLUPOPPP
Vcomma food() and ^ ^	MTQPOPPP
Vcomma food() and comma homemade	POKPWPPP
Vcomma food() and comma wholemeal	POMPTPPP
Vcomma food() comma  potato	PVMPNPPP
Vcomma food() comma  tomato	NWLPOPPP
Vcomma food() comma comma #exactg	PJOPWPPP
Vcomma food() with  icing	PPKPUPPP
Vcomma food() with ^ ^	NUNPPPPP
Vcomma food(-   #exactg	P^GPLPPP
Vcomma food(-   #unittablespoon	PVKPPPPP
Vcomma food(-   #w1	PJVPPPPP
Vcomma food(-   for	MPNPUPPP
Vcomma food(-   under	PNUPNPPP
Vcomma food(-  and chicken	PKUPPPPP
Vcomma food(-  with a	OIYPPPPP
Vcomma food(-  with fermented	PMSPOPPP
Vcomma food(-  with side	PWJPPPPP
Vcomma food(-  with wheat	PMMPVPPP
Vcomma food(- and ^ ^	PMTPPPPP
Vcomma food1  ^ ^	UNNPQPOP
Vcomma food2  comma a	PULPOPPP
Vcomma food3   style	OONPUPPP
Vcomma measure   energy	UPPPLPOP
Vcomma measure  ^ ^	KNPPRRNV
Vcomma measure comma ^ ^	OPRPVOLP
Vcomma unknown1   fat	LPPPUPPP
Vcomma unknown1   salt	KPPPUPPP
Vcomma unknown2  ^ ^	ROSPNPOP
Vcomma unknown2 ^ ^ ^	MOUPOPPP
Vcomma unknown3  ^ ^	VMNPOPPP
Vline a  ^ ^	KPPPOWPP
Vline food()  ^ ^	ORMPSPPP
Vline food() ^ ^ ^	OSQPOPPP
Vline measure  ^ ^	NOOPOWNO
Vline unknown3 ^ ^ ^	LUOPPPPP
Vstop #w0   a	OPPPPTMP
Vstop #w1  ^ ^	MPPPPMVP
Vstop a  ^ ^	MPPPPTPP
Vstop detail(-  ^ ^	SRLPOPPP
Vstop food()  ^ ^	SRJPRPPP
Vstop food()  and a	LVOPOPPP
Vstop food() ^ ^ ^	NTLPRPPP
Vstop food() with ^ ^	OVLPPPPP
Vstop food(-   #exactg	PVNPNPPP
Vstop food(-  ^ ^	OVKPPPPP
Vwith #02  ^ ^	VPPPPMNP
Vwith #unit ^ ^ ^	UPPPPQLN
Vwith a   bagel	IPPPTTPP
Vwith a   base	XPPPOIPP
Vwith a   egg	JPPPOXPP
Vwith a   glass	TPPPPLPP
Vwith a   jam	RPPPPNPP
Vwith a   roll	KPPPRSPP
Vwith a   salt	WPPPPJPP
Vwith a  ^ ^	KPOPUROP
Vwith aunit   oil	KPPPPUPP
Vwith aunit   pickle	SPPPPMPP
Vwith aunit  ^ ^	MOOPOXOP
Vwith aunit  and a	KPPPPWPP
Vwith aunit ^ ^ ^	SPPPSMNP
Vwith chatter ^ ^ ^	UNROMPOP
Vwith chatter with ^ ^	NPNPTPPP
Vwith chatter(-  ^ ^	OQMPUOPP
Vwith detail   dressing	PPLPUPPP
Vwith detail   filling	PMTPNPPP
Vwith detail   pork	JTRPPPPP
Vwith detail  and a	LYLPOPPP
Vwith detail  and lime	OMUPOPPP
Vwith detail(-   fry	PUKPPPPP
Vwith detail(-   type	PPJPVPPP
Vwith detail(-  and a	PTNPNPPP
Vwith detail(-  and plantain	PULPOPPP
Vwith detail(-  comma #exactg	PLMPVPPP
Vwith detail(-  comma corn	PLTPPPPP
Vwith food()   account	VOKPPPPP
Vwith food()   carrot	PKUPPPPP
Vwith food()   dinner	OLNPXPPP
Vwith food()   dip	OULPPPPP
Vwith food()   my	MTOPPPPP
Vwith food()   over	OVKPPPPP
Vwith food()   potato	PNOPSPPP
Vwith food()   rice	NRLPTPPP
Vwith food()   salad	PPKPUPPP
Vwith food()   sauce	NUKPSPPP
Vwith food()  ^ ^	XOLPOPPP
Vwith food()  and a	KWOPPPPP
Vwith food()  and grated	PULPPPPP
Vwith food()  comma #exactg	PJPPWPPP
Vwith food()  with my	WLNPOPPP
Vwith food() and  almond	PULPOPPP
Vwith food() and  at	OMTPOPPP
Vwith food() and  baked	OJWPOPPP
Vwith food() and  chia	PSMPPPPP
Vwith food() and  corn	PKUPPPPP
Vwith food() and  filling	PLTPPPPP
Vwith food() and  from	SJTPPPPP
Vwith food() and  inside	PMTPPPPP
Vwith food() and  jelly	PVJPPPPP
Vwith food() and  pickle	PVJPPPPP
Vwith food() and  pork	PKUPPPPP
Vwith food() and  potato	PTMPPPPP
Vwith food() and  sauce	PLOPVPPP
Vwith food() and  sister	ULOPPPPP
Vwith food() and  sugar	PYIPOPPP
Vwith food() and  tea	PTMPOPPP
Vwith food() and  toast	PTMPPPPP
Vwith food() and ^ ^	RTOOMOOP
Vwith food() and comma #01	PIWPPPPP
Vwith food() and comma #02	PLUPPPPP
Vwith food() and comma #exactg	PHVPRPPP
Vwith food() and with a	PLUPPPPP
Vwith food() and with it	PKWPOPPP
Vwith food() comma  added	POLPUPPP
Vwith food() comma  crust	PPLPTPPP
Vwith food() comma ^ ^	PIJP]PPP
Vwith food() comma comma #exactg	PNNPTPPP
Vwith food() stop  had	UKPPPPPP
Vwith food() stop  second	OTNPOPPP
Vwith food() with and chili	PLRPSPPP
Vwith food(-   before	PULPPPPP
Vwith food(-   icing	PLUPPPPP
Vwith food(-   inside	PJWPPPPP
Vwith food(-   soup	PXKPNPPP
Vwith food(-  ^ ^	OTOOQOOO
Vwith food(-  and a	PXKPOPPP
Vwith food(-  and cheese	TKRPOPPP
Vwith food(-  and horseradish	PVJPPPPP
Vwith food(-  and mushroom	PMTPPPPP
Vwith food(-  and potato	PMTPPPPP
Vwith food(-  comma #exactg	PKNPWPPP
Vwith food(-  with side	PULPPPPP
Vwith food-)   dinner	POOPTPPP
Vwith food-) and ^ ^	PVRPIPPP
Vwith food--   #exactg	PLOPVPPP
Vwith food--  comma which	PMPPTPPP
Vwith food2   powder	OUMPOPPP
Vwith food3  ^ ^	TVJPNPPP
Vwith measure  ^ ^	PNSONSPO
Vwith measure  comma nondairy	OPOPTOPP
Vwith measure ^ ^ ^	ZONPNOMO
Vwith measure and colon 2%	OPMPUOPP
Vwith unknown2 ^ ^ ^	UNMOQPOP
Vwith unknown3  ^ ^	TRLPOPPP
Vwith unknown3 ^ ^ ^	TOQONPOP
Vwith unknown3 and ^ ^	OOTPOPPP
Vwith unknown3 with ^ ^	TNNPPPPP
Wfalse #0.003  food()	LUOPPPPP
Wfalse #01  detail	ROTOMPPP
Wfalse #01 with food()	PTMPPPPP
Wfalse #01size  food2	VLNPPPPP
Wfalse #02  #02	UPPPPPLP
Wfalse #02  #w2	PMPPPTPP
Wfalse #02  detail()	KVOPPPPP
Wfalse #02  food()	SQQONOOO
Wfalse #02  food(-	NVNOPPOO
Wfalse #02  unknown2	OUNPOPPP
Wfalse #02 colon #01	TPPPSKOP
Wfalse #02 comma food()	OMTPPPPP
Wfalse #02 with food(-	PSMPPPPP
Wfalse #02 with unknown3	PTMPPPPP
Wfalse #02size  food()	OULPPPPP
Wfalse #03  food(-	RHUPRPPP
Wfalse #03 and a	LPPPPTPP
Wfalse #03 colon figure	RNPPPPPP
Wfalse #04  chatter	OMRPRPPP
Wfalse #exact  #0/002	MTPPPOPP
Wfalse #exact  #exact	SPPPPSJP
Wfalse #exact  #unit	POPPPSNP
Wfalse #exact  #w2	PTPPPLPP
Wfalse #exact  food()	RUROMOOO
Wfalse #exact  food(-	PTROMOOO
Wfalse #exact  food2	PPTPNPPP
Wfalse #exact  measure	PNRONSPO
Wfalse #exact  measure(-	OVMPOOPP
Wfalse #exact  seller(-	NXMOOOOO
Wfalse #exact and detail(-	PSNPOPPP
Wfalse #exact and food()	OVMPNPPP
Wfalse #exact and food(-	PVMPNPPP
Wfalse #exact comma detail	PUMPNPPP
Wfalse #exact comma food()	OSQOOPPP
Wfalse #exact line food()	PTOPOPPP
Wfalse #exact line food(-	PTNPOPPP
Wfalse #exact stop food()	OUMPOPPP
Wfalse #exact stop food(-	OUOOOOOO
Wfalse #exact with food()	PKVPPPPP
Wfalse #unit  a	VPPPPKPP
Wfalse #unit  chatter()	MSUOOOOO
Wfalse #unit  food()	MUUOMOOO
Wfalse #unit  food(-	NQTOOOOO
Wfalse #unit  measure	RWOPOLMP
Wfalse #unit colon food()	PKVPPPPP
Wfalse #unit comma detail	UONPNPPP
Wfalse #unit comma food()	RSLPOPPP
Wfalse #unit comma unknown2	VOLPPPPP
Wfalse #unit with food()	RQOPOPPP
Wfalse #w0  #w1	UPPPPMNP
Wfalse #w0  detail	TONPPPPP
Wfalse #w0  food1	TLOPRPPP
Wfalse #w0 with unknown3	UNNPPPPP
Wfalse #w1  chatter	YJOPOPPP
Wfalse #w1  energy	OOPPTQNO
Wfalse #w1  food(-	NRTPMPPP
Wfalse #w1  food3	KPUPPPPP
Wfalse #w1  measure	MPPPPPTP
Wfalse #w1  unknown3	VKOPPPPP
Wfalse #w1 with food(-	PNSPPPPP
Wfalse #w1size  detail()	SNPPPPPP
Wfalse #w2  detail()	TMPPOPPP
Wfalse #w2  food(-	MVRPLPPP
Wfalse #w2  unknown3	RMNPTPPP
Wfalse #w3  #w4	UNOOPOOP
Wfalse #x2  food()	NOUPOPPP
Wfalse #x2 and food()	PQOPPPPP
Wfalse #x2 with detail(-	PSMPPPPP
Wfalse a  detail(-	QPSOOPOP
Wfalse a  food()	SQRNNOOO
Wfalse a  food1	TNOPOPPP
Wfalse a  food3	LPUPQPPP
Wfalse a  seller	KVPPPPPP
Wfalse asize  chatter	WLOPOPPP
Wfalse asize  detail	TJRPPPPP
Wfalse asize  food()	NRUONPPP
Wfalse asize  food(-	LWMPPPPP
Wfalse aunit  #02	PUPPPLPP
Wfalse aunit  chatter	UNOPOPPP
Wfalse aunit  detail	TQNOOPPP
Wfalse aunit  detail(-	OWOONOOO
Wfalse aunit  food()	QWOOMOOO
Wfalse aunit  food(-	LYPOOOOO
Wfalse aunit  food2	VQMONOOP
Wfalse aunit with food()	OJXPPPPP
Wfalse chatter  #exact	NOOOPSPQ
Wfalse chatter  #w0	ONMOPQPU
Wfalse chatter  #w1size	OOPPPTNP
Wfalse chatter  #w5	VOPPPMOO
Wfalse chatter  a	OOOOOTPO
Wfalse chatter  chatter	LONPZOOO
Wfalse chatter  detail	NNNNZOOO
Wfalse chatter  energy	LOPPPSQR
Wfalse chatter  figure	ONOOUOOO
Wfalse chatter  food()	SRNOSONO
Wfalse chatter  food(-	UNQOPOOO
Wfalse chatter  food2	SNOPTOOO
Wfalse chatter  seller	XNOOOOOO
Wfalse chatter  unknown2	QNROROOO
Wfalse chatter colon detail	NSSPMPPP
Wfalse chatter comma #exact	SPPPPKQR
Wfalse chatter comma #unit	OOOOPRTO
Wfalse chatter comma chatter	WONOOOOO
Wfalse chatter comma food()	OSROPOOO
Wfalse chatter comma food3	JURPOPPP
Wfalse chatter comma unknown3	WLOPPPOP
Wfalse chatter line food()	NVMOPPPP
Wfalse chatter stop #02	LPPPPRSP
Wfalse chatter stop food3	WNMPOPPP
Wfalse chatter with #unit	SOOPPSNN
Wfalse chatter with food2	NSSOOOOO
Wfalse chatter()  chatter(-	NMPTQPPP
Wfalse chatter()  food()	MPOPTPPP
Wfalse chatter()  food(-	PILSYPPP
Wfalse chatter(-  food-)	SOKOVOOO
Wfalse chatter(-  food--	OOMPXPOP
Wfalse detail  #05	NOOPOPPU
Wfalse detail  #exact	PPPPPPRO
Wfalse detail  #w0	LOUPPRQM
Wfalse detail  a	MOPPQQSP
Wfalse detail  aunit	LOPPPPUO
Wfalse detail  chatter	MQOPTPPP
Wfalse detail  chatter(-	QNOOTPPP
Wfalse detail  detail	IQNPZPOO
Wfalse detail  detail()	ONMPWPPP
Wfalse detail  detail(-	NLJO]OOP
Wfalse detail  food()	KT>MiOOO
Wfalse detail  food(-	ONHO^OOO
Wfalse detail  food1	MONPWPPP
Wfalse detail  food2	ITJO\\OOO
Wfalse detail  food3	JSLPYPPP
Wfalse detail  measure	NPMPSNTP
Wfalse detail  unknown3	LMPOYOPP
Wfalse detail and chatter	KPRPSPPP
Wfalse detail and detail	NNMOYPPP
Wfalse detail and detail()	YLKPRPPP
Wfalse detail colon detail	OOJPYPPP
Wfalse detail colon food(-	PNJPXPPP
Wfalse detail comma #exact	LPPPPPWM
Wfalse detail comma chatter	NOOPVPPP
Wfalse detail comma detail	OONPVPOP
Wfalse detail comma food()	SUIPPPPP
Wfalse detail comma food3	ROLPRPPP
Wfalse detail comma measure	MORPVNON
Wfalse detail line food()	PVJPPPPP
Wfalse detail stop #exact	PPPPPNTO
Wfalse detail stop detail	PNMPUPPP
Wfalse detail stop food()	PPMPTPPP
Wfalse detail with detail	RNNPSPPP
Wfalse detail with detail(-	PNSPOPPP
Wfalse detail with food()	MKROYOOO
Wfalse detail with food(-	PKUPQPPP
Wfalse detail with food3	NOUPOPPP
Wfalse detail with unknown3	KOWPPPPP
Wfalse detail()  detail	JWQPNPPP
Wfalse detail()  detail(-	PRJPTPPP
Wfalse detail()  food()	MLFPcPPP
Wfalse detail()  food2	OOKPYPPP
Wfalse detail()  food3	POMPUPPP
Wfalse detail()  measure	OOOPNUOP
Wfalse detail() and detail	NONPVPPP
Wfalse detail() and food()	PPMPSPPP
Wfalse detail() comma detail	POLPUPPP
Wfalse detail() with detail(-	PMNPTPPP
Wfalse detail(-  detail--	OOMOYOOO
Wfalse detail(-  food-)	LVHN\\NNO
Wfalse detail(-  food--	PMKO[OOO
Wfalse detail(- and food-)	OMPPUPPP
Wfalse detail--  food-)	OLSPSPPP
Wfalse energy  #exact	UPPPPKPP
Wfalse energy  aunit	TPPPPPLP
Wfalse energy  food()	LYJPRPPP
Wfalse energy  unknown3	ULPPPPPP
Wfalse energy comma food()	MWMPOPPP
Wfalse energy line food3	VNNPOPPP
Wfalse figure  chatter	LPQOUPPP
Wfalse figure  figure	KUPPPPPP
Wfalse figure  food()	NSOPQPPP
Wfalse figure  food3	ZLMOOPPP
Wfalse figure  measure	IPUPOSQP
Wfalse food()  #0.02	WNPPMNPP
Wfalse food()  #01	NPPPMQUP
Wfalse food()  #05	SNNPKOWO
Wfalse food()  #exact	QOOOOMRR
Wfalse food()  #unit	POPOMOVP
Wfalse food()  asize	NPPPOLXP
Wfalse food()  aunit	NPOPNQUN
Wfalse food()  chatter	]OQOFOOO
Wfalse food()  chatter()	XNNPNPPP
Wfalse food()  chatter(-	QMOOTPOP
Wfalse food()  detail	XORQHOOO
Wfalse food()  figure	[NOPIPOP
Wfalse food()  food()	OQTOROOO
Wfalse food()  measure	QOQOTNMP
Wfalse food()  measure()	QNNOXPLO
Wfalse food()  unknown1	]PPOGOOO
Wfalse food()  unknown2	XONOOOOO
Wfalse food()  unknown3	VOSPKOOO
Wfalse food() and #unit	OOOPOVNO
Wfalse food() and aunit	QNOPOUNO
Wfalse food() and chatter()	NUOPNPPP
Wfalse food() and detail	URNOMOOO
Wfalse food() and detail()	NTTOLPPP
Wfalse food() and energy	OPPPNVNO
Wfalse food() and food3	QNWOLPOO
Wfalse food() and measure	WNRPLOOO
Wfalse food() and unknown1	VOOOMPPP
Wfalse food() and unknown2	XNNPNPOP
Wfalse food() colon #01	KPOPMQXP
Wfalse food() colon detail	TNTPKPPP
Wfalse food() colon energy	PPOPPOUN
Wfalse food() colon food()	NPYPKPPP
Wfalse food() colon food(-	PNXPLPPP
Wfalse food() colon food3	MNQPVPPP
Wfalse food() colon seller	KOOPXPPP
Wfalse food() comma #02	QPOPPPKV
Wfalse food() comma #exact	OPOPOPNU
Wfalse food() comma #w2	ONPPOTMT
Wfalse food() comma chatter	UNQOPOOO
Wfalse food() comma detail	QOWOLOOO
Wfalse food() comma detail()	QNTOOOOO
Wfalse food() comma food()	QLWOQOOO
Wfalse food() comma food(-	POVOMOPP
Wfalse food() comma food3	RPUOKOOO
Wfalse food() comma measure	PNQOLWMQ
Wfalse food() comma measure(-	OQTPMOPP
Wfalse food() comma unknown1	UOOPNPPP
Wfalse food() comma unknown3	QMWONOOO
Wfalse food() line detail	NXLPNPPP
Wfalse food() stop chatter	XMPOMPOO
Wfalse food() stop detail(-	OXLPMPPP
Wfalse food() stop food()	OWNPLPPP
Wfalse food() stop food(-	OXLPMPPP
Wfalse food() stop unknown1	XOOOMOOO
Wfalse food() with #02	LPOPPVOP
Wfalse food() with #exact	PPPPPTMP
Wfalse food() with a	MPPPTRPP
Wfalse food() with asize	UPSPPKOP
Wfalse food() with chatter	TNNOROOO
Wfalse food() with detail	NPUOOOPP
Wfalse food() with food()	SPSOONOO
Wfalse food() with food1	STOPLPPP
Wfalse food() with food3	TMTONOOO
Wfalse food() with measure	SNSOMSMO
Wfalse food() with unknown1	UQOOMOPO
Wfalse food(-  chatter--	QNMOXOOO
Wfalse food(-  detail--	OMOOXOOO
Wfalse food(-  food-)	SQNMXNMN
Wfalse food(-  food--	RMPOWONO
Wfalse food(-  measure--	OOOPUOPP
Wfalse food(- and food--	OINO^OOO
Wfalse food-)  #01	OPPPNLWP
Wfalse food-)  #02	QPPPOUMP
Wfalse food-)  #03	SPPPLPRP
Wfalse food-)  #04	RORPNNPP
Wfalse food-)  #unit	OOQPNNWN
Wfalse food-)  #w2	TRPPPRIP
Wfalse food-)  #x1	OOPPNPTP
Wfalse food-)  chatter	^RROCOOO
Wfalse food-)  chatter(-	RTRPIPPP
Wfalse food-)  detail	UQUPFPOO
Wfalse food-)  detail()	MTVPJPPP
Wfalse food-)  detail(-	PQTPMPPP
Wfalse food-)  food()	ORXOIPOP
Wfalse food-)  food(-	QSSPKPPP
Wfalse food-)  food1	URMONPOO
Wfalse food-)  food3	YRUPBPOP
Wfalse food-)  measure	PPQOLOWO
Wfalse food-)  measure()	RQPPNOPP
Wfalse food-)  milk(-	PKOPWPPP
Wfalse food-)  unknown1	ZORPFPPP
Wfalse food-)  unknown2	ZSOOGOOO
Wfalse food-)  unknown3	\\OQOHPOO
Wfalse food-) and #02	NPPPOUOP
Wfalse food-) and #w2	OOPPOUPO
Wfalse food-) and aunit	XOOOOMOO
Wfalse food-) and chatter	XQPOIOOO
Wfalse food-) and detail	RUPPIPPP
Wfalse food-) and unknown2	VNOPNPPP
Wfalse food-) colon chatter	XOMOMOOP
Wfalse food-) colon detail	ONTPQPPP
Wfalse food-) colon detail(-	PMUPOPPP
Wfalse food-) colon energy	PPPPPPUL
Wfalse food-) colon food()	QMVONPPP
Wfalse food-) colon measure	QPTPNKRO
Wfalse food-) comma #02	RPPPOTKP
Wfalse food-) comma #exact	QPPPOUNN
Wfalse food-) comma #unit	POOPOLPV
Wfalse food-) comma a	MPPPNRTP
Wfalse food-) comma chatter	YONONOOO
Wfalse food-) comma detail	SOSOOOOO
Wfalse food-) comma detail(-	OVROLOOO
Wfalse food-) comma food()	PSTOLOOO
Wfalse food-) comma food(-	OWPONOOO
Wfalse food-) comma food3	MQTPOPPP
Wfalse food-) comma measure	RONOONVN
Wfalse food-) comma seller(-	OVNPNPPP
Wfalse food-) comma unknown3	PVNONPOP
Wfalse food-) line chatter(-	OUOPOOPP
Wfalse food-) line detail(-	OUOONOPO
Wfalse food-) line food()	QSPPNPPP
Wfalse food-) line food(-	OVOOMOPO
Wfalse food-) line unknown3	PTOOOOPP
Wfalse food-) stop chatter	VOMPOPPP
Wfalse food-) stop detail	TOPPMPPP
Wfalse food-) stop detail(-	OVPPLPPP
Wfalse food-) stop food()	PQTOLPPP
Wfalse food-) stop food(-	OVPOLPPP
Wfalse food-) stop unknown2	MOVPOPPP
Wfalse food-) stop unknown3	LYNOOPOO
Wfalse food-) with #exact	PPOPPVLP
Wfalse food-) with #unit	PPOPPWKO
Wfalse food-) with #w0	OONPPUOO
Wfalse food-) with chatter	UNPOPOOO
Wfalse food-) with chatter(-	RTNOMOPP
Wfalse food-) with detail(-	PMUPQOPP
Wfalse food-) with food()	ROVONOOO
Wfalse food-) with food1	RLUPNPPP
Wfalse food-) with food3	WJQOPOPP
Wfalse food-) with unknown1	UOPPMPPP
Wfalse food-) with unknown2	WONPNPPP
Wfalse food-) with unknown3	WITONOOO
Wfalse food--  food-)	QLTOTONO
Wfalse food--  food--	QUOPMPPP
Wfalse food-- with detail--	PSSPKOPP
Wfalse food1  #02	TPPPPNNP
Wfalse food1  chatter	LOOPXPPP
Wfalse food1  detail	NMNPWPPP
Wfalse food1  detail(-	TMLPTPPP
Wfalse food1  food()	UILOYPOP
Wfalse food1  food2	QNOOTPPP
Wfalse food1  measure	TOPPQKRP
Wfalse food1  unknown2	LPOPVPPP
Wfalse food1  unknown3	KROPUPPP
Wfalse food1 colon food()	PPJPVPPP
Wfalse food1 comma food()	OMPPTPPP
Wfalse food1 stop food()	OTNPOPPP
Wfalse food2  #exact	QPPPNMUO
Wfalse food2  #unit	PPOPQJYM
Wfalse food2  detail	TLNPRPPP
Wfalse food2  detail()	NMNPWPPP
Wfalse food2  food()	PPNOVOOO
Wfalse food2  food2	LPNOYPOP
Wfalse food2  food3	OPNPUPPP
Wfalse food2  measure	QONPVOMO
Wfalse food2  unknown1	OOPPSPPP
Wfalse food2  unknown2	MOOPUPPP
Wfalse food2  unknown3	KMSPUPPP
Wfalse food2 and food()	QGQPWPPP
Wfalse food2 and food(-	PLPPTPPP
Wfalse food2 comma #unit	PPPPPPVK
Wfalse food2 comma food()	PJTPSPPP
Wfalse food2 comma food1	IPOPXPPP
Wfalse food2 comma food2	RNMPUPPP
Wfalse food2 comma food3	NOMPWPPP
Wfalse food2 with detail	NVNPNPPP
Wfalse food2 with food()	OIUPUPPP
Wfalse food3  #01	QPPPRSJP
Wfalse food3  #02	OPRPTNLP
Wfalse food3  #03	TPPPPONP
Wfalse food3  #05	PPOPUOOO
Wfalse food3  #unit	TPRPOISO
Wfalse food3  detail(-	OMSPQPPP
Wfalse food3  food()	QKOOXOOO
Wfalse food3  food2	QMKPXPOP
Wfalse food3  food3	PMLOZOOO
Wfalse food3  measure	OPPPTRKO
Wfalse food3  unknown3	KMOPZPPP
Wfalse food3 and food(-	POPPQPPP
Wfalse food3 colon #01	PPPPULOP
Wfalse food3 colon food3	OOMPWPPP
Wfalse food3 comma food()	PGXPQPPP
Wfalse food3 stop food()	VIRPPPPP
Wfalse food3 with detail(-	PULPOPPP
Wfalse food3 with food()	OLWPNPPP
Wfalse measure  #02	PPOPURJO
Wfalse measure  #03	NPOPWOMP
Wfalse measure  #w1	UPPPPNNP
Wfalse measure  detail(-	NSLPUPPP
Wfalse measure  energy	NPPPPOSQ
Wfalse measure  food3	LXMPOPPP
Wfalse measure  measure	QPNOMOST
Wfalse measure  measure()	ONOOLQTS
Wfalse measure  unknown3	MPMPWPPP
Wfalse measure()  #exact	OPPPPSKS
Wfalse measure()  food()	OQVPJPPP
Wfalse measure()  food(-	PLVPNPPP
Wfalse measure()  unknown3	TLMPSPPP
Wfalse measure(-  food-)	QMKOYPOP
Wfalse measure-)  food()	POWPJPPP
Wfalse measure--  food-)	PLMPXPPP
Wfalse milk()  food()	OINPZPPP
Wfalse milk(-  milk-)	OOOOVOOO
Wfalse milk-)  food(-	PMPPTPPP
Wfalse seller  #03	LPPPOQTP
Wfalse seller  #05	NOOOWOOO
Wfalse seller  #w0	NPPPPLXO
Wfalse seller  chatter	LNPPVPPP
Wfalse seller  detail	MKJP^PPP
Wfalse seller  detail(-	PJNPXPPP
Wfalse seller  food()	LJPP[PPP
Wfalse seller  food(-	OHPPZPPP
Wfalse seller  food2	MNMPXPPP
Wfalse seller  food3	NKQPVPPP
Wfalse seller  measure	KOOPXRMP
Wfalse seller  measure(-	PLPPTPPP
Wfalse seller  unknown1	JPPPVPPP
Wfalse seller  unknown2	KPPPUPPP
Wfalse seller  unknown3	LNOPXPPP
Wfalse seller()  food()	PPKPUPPP
Wfalse seller()  unknown1	LPPPTPPP
Wfalse unknown--  food-)	JPPWOPPP
Wfalse unknown1  #01	TPPOWJLP
Wfalse unknown1  #02	QPPOUNLP
Wfalse unknown1  #w2	QPPPPUKP
Wfalse unknown1  a	VPPPRIPP
Wfalse unknown1  chatter	LOPSSPPP
Wfalse unknown1  chatter(-	QMPTPPPP
Wfalse unknown1  detail	NOKWQPPP
Wfalse unknown1  detail()	VLPPPPPP
Wfalse unknown1  detail(-	PLI\\PPPP
Wfalse unknown1  food()	TIG]QOOO
Wfalse unknown1  food(-	TGKZQPPP
Wfalse unknown1  food2	LONYPPPP
Wfalse unknown1  food3	KOOYOPPP
Wfalse unknown1  measure	RRORRKMP
Wfalse unknown1  unknown3	LOOWPPPP
Wfalse unknown1 comma #02	MPPPPTPP
Wfalse unknown1 comma food()	UPLPPPPP
Wfalse unknown1 stop #01	RPPPTLOP
Wfalse unknown1 stop detail(-	PLPPUPPP
Wfalse unknown1 with food()	YLNOOPPP
Wfalse unknown2  #02	VPPPPMMP
Wfalse unknown2  #03	UPPPPNNP
Wfalse unknown2  chatter	IQOSTPPP
Wfalse unknown2  detail	QQLOTPPP
Wfalse unknown2  energy	[PPPPNKL
Wfalse unknown2  food()	QGHZWPPP
Wfalse unknown2  food2	MQPRQPPP
Wfalse unknown2  unknown2	MOOPUPPP
Wfalse unknown2 and food()	WLOOOPPP
Wfalse unknown2 and unknown2	LPNPWPPP
Wfalse unknown2 comma detail	ULPPOPPP
Wfalse unknown2 comma food(-	OSNPPPPP
Wfalse unknown2 with a	KPPPPVPP
Wfalse unknown2 with detail	NMVPPPPP
Wfalse unknown2 with food()	NMWPOPPP
Wfalse unknown2 with food(-	PJWPPPPP
Wfalse unknown2 with food2	PNUPNPPP
Wfalse unknown2 with food3	MMXPOPPP
Wfalse unknown3  #03	SPPPTMMP
Wfalse unknown3  #04	VPPPPOLP
Wfalse unknown3  #w1	UPPPPLOP
Wfalse unknown3  #w3	UOPPNLRP
Wfalse unknown3  detail(-	LPUPPPPP
Wfalse unknown3  food()	MNOQVPOP
Wfalse unknown3  food3	RNJOYPOP
Wfalse unknown3  measure	PONPWPLO
Wfalse unknown3  measure()	JPPPQRSP
Wfalse unknown3  unknown3	MNOQWPOP
Wfalse unknown3 and unknown3	TKPPRPPP
Wfalse unknown3 comma food(-	PYLPKPPP
Wfalse unknown3 with food()	TLSPMPPP
Wfalse unknown3 with food2	OMVPNPPP
Wfalse unknown3 with unknown3	UOLPPPPP
Wtrue chatter  a	VPPPQJPP
Wtrue chatter  aunit	[OPPPKLP
Wtrue chatter  energy	SPPPPMUK
Wtrue chatter  food()	NOWMOPPP
Wtrue chatter  food(-	EVYONPPP
Wtrue chatter  measure	XPRPOLMO
Wtrue chatter with food()	OXJPPPPP
Wtrue detail comma food3	OPUPLPPP
Wtrue detail()  chatter	VOPPKPPP
Wtrue detail()  food()	PXSPFPPP
Wtrue detail() stop food(-	PLPPTPPP
Wtrue detail() stop unknown1	MPPPTPPP
Wtrue food()  #02	LPPPMNYP
Wtrue food()  #02size	PPPPPMTP
Wtrue food()  #03	KPPPML\\P
Wtrue food()  #04	KPPPNRUP
Wtrue food()  #w0	QPNPPULP
Wtrue food()  #w2	MOPPLO[O
Wtrue food()  a	RPPPIVPP
Wtrue food()  chatter	\`ORPAPOP
Wtrue food()  chatter(-	PUSPJPPP
Wtrue food()  detail	VLTRJPPP
Wtrue food()  detail()	PRTPJPPP
Wtrue food()  detail(-	PXPPJPPP
Wtrue food()  energy	PPPPOOMV
Wtrue food()  food()	Na]O5PPP
Wtrue food()  food(-	PXVPCPPP
Wtrue food()  food1	SOUPHPPP
Wtrue food()  food2	PPTPLPPP
Wtrue food()  food3	NPWPLPPP
Wtrue food()  measure	OOQPLWOP
Wtrue food()  unknown2	]ONPGPOP
Wtrue food()  unknown3	NURPLPPP
Wtrue food() and aunit	LNPPPXOP
Wtrue food() and chatter	XMNPNPPP
Wtrue food() and detail(-	OSTOLPPP
Wtrue food() and food()	QVPQJOOO
Wtrue food() colon #02	LPPPOOWP
Wtrue food() colon #exact	PPPPPKQT
Wtrue food() colon unknown3	KNYPOPPP
Wtrue food() comma #02	OPPPPMVP
Wtrue food() comma detail	QOVOLPPP
Wtrue food() comma measure	UOQONNPO
Wtrue food() comma measure(-	PUMPPPPP
Wtrue food() comma unknown2	KPVPOPPP
Wtrue food() stop food()	PWLPNPPP
Wtrue food() with a	WPPPOJPP
Wtrue food() with chatter	QNVPLPPP
Wtrue food() with detail	LOVPQPPP
Wtrue food() with food(-	PULPPPPP
Wtrue food() with food1	VOOPMPPP
Wtrue food() with food2	YNKPNPPP
Wtrue food() with food3	RVKPNPPP
Wtrue food() with unknown3	KRSPPPPP
Wtrue food(-  food-)	PWTPFPPP
Wtrue food(-  food--	OOUPMPPP
Wtrue food(- with food-)	NKMO[POO
Wtrue food-)  #01size	PPPPOTNP
Wtrue food-)  #02	NPPPNG^P
Wtrue food-)  #w2	OOOPNQTP
Wtrue food-)  aunit	NPPPONVP
Wtrue food-)  chatter	^QNPEPPP
Wtrue food-)  chatter(-	PTSPJPPP
Wtrue food-)  detail	PRTPKPPP
Wtrue food-)  detail(-	PZPPFPPP
Wtrue food-)  energy	PPPPONWM
Wtrue food-)  food()	PZ\\P;PPP
Wtrue food-)  food(-	PZRPEPPP
Wtrue food-)  food2	SOTPJPPP
Wtrue food-)  food3	SQQPKPPP
Wtrue food-)  measure	OOSPKSQP
Wtrue food-)  seller	OOVPLPPP
Wtrue food-)  unknown1	VPOPLPPP
Wtrue food-)  unknown2	[ONPHPPP
Wtrue food-)  unknown3	OXSPGPPP
Wtrue food-) and detail(-	PXMPKPPP
Wtrue food-) colon detail	NOXPLPPP
Wtrue food-) colon food()	PSOOOPPP
Wtrue food-) comma #unit	PPPPPRUK
Wtrue food-) comma chatter	MOTPQPPP
Wtrue food-) comma food()	QXKPNPPP
Wtrue food-) comma food(-	PVMPOPPP
Wtrue food-) comma measure	QORPNOLU
Wtrue food-) comma unknown2	MPVPOPPP
Wtrue food-) comma unknown3	PTNPOPPP
Wtrue food-) with detail	MRUPMPPP
Wtrue food-) with food()	PVOPMPPP
Wtrue food-) with food1	MTOPQPPP
Wtrue food-) with food3	LXMPPPPP
Wtrue food-) with unknown3	ROPPOPPP
Wtrue food2  food()	POXOJPPP
Wtrue food2 colon food2	OPMPUPPP
Wtrue food2 with food2	MONPWPPP
Wtrue food2 with unknown2	MPPPTPPP
Wtrue food3  detail	PNLPWPPP
Wtrue food3  detail(-	PNNPTPPP
Wtrue food3  food()	OOQULPPP
Wtrue food3  food(-	PLOPUPPP
Wtrue measure  #02	PPPPNIYP
Wtrue measure  detail	VOPPKPPP
Wtrue measure  food()	NVVPGPPP
Wtrue measure  food2	JOYPNPPP
Wtrue seller  #04	MPPPUPOP
Wtrue seller  #unit	NPPPURKP
Wtrue seller  chatter	KOPPVPPP
Wtrue seller  detail	NOMPVPPP
Wtrue seller  detail(-	PLOPUPPP
Wtrue seller  food()	OLLPXPPP
Wtrue seller  food(-	PJQPVPPP
Wtrue seller  food3	NNOPUPPP
Wtrue seller  measure	NNOPYOMP
Wtrue seller  unknown1	KPPPUPPP
Wtrue seller  unknown3	MNPPVPPP
Wtrue unknown1  chatter	MPPPTPPP
Wtrue unknown1  food(-	NVQPLPPP
Wtrue unknown2 with food()	SUHPPPPP
Wtrue unknown3  detail	POMPUPPP
Wtrue unknown3 comma food(-	PKUPPPPP
Wundefined ^  #exact	QNPPPTOP
Wundefined ^  a	NPPPPRPP
Wundefined ^  food()	RUNOONOO
Wundefined ^  food3	OUOPOOPP
Wundefined ^  seller	QUOOONOO
Wundefined ^ line food()	OSNPPPPP
Wundefined ^ with a	TPPPPMPP
X#0.003 #0.003	UMPPPOPP
X#0.003 food()	LUOPPPPP
X#0/00 #0/00	LKNOOYSP
X#0/00 food()	PSQPMPPP
X#0/00 unknown3	VJPPPPPP
X#0/000 #0/000	YKOPPNPP
X#00 #00	YLOOOOOO
X#01 #01	SLNOPWMO
X#01 #02	VPPPOTHP
X#01 #02size	PPPPPULP
X#01 #03	QPPPTQLP
X#01 #exact	SOPPOWIO
X#01 detail(-	PTRPKPPP
X#01 energy	PPPPNOYJ
X#01 food()	OVPPNOOO
X#01 food(-	NWMOPPOP
X#01 food1	NVOPNPPP
X#01size #01size	OMOOOWPO
X#02 #01	UPPPOWFP
X#02 #02	RNNONYNO
X#02 #03	XPPPONLP
X#02 #unit	ORPPPUIS
X#02 #w0	MNOPSVNO
X#02 a	MPPPNVOP
X#02 chatter(-	K[OOMOOO
X#02 detail	QVNOMOOP
X#02 detail()	QUOPMPOP
X#02 detail(-	QXPOIOOP
X#02 food()	SVNNNOOO
X#02 food(-	PYOOLOOO
X#02 food1	TUNOJPOO
X#02 food2	KUOQSPOP
X#02 food3	NRPOSOOO
X#02 measure	UPSPMQKO
X#02 seller	KTTPNPPP
X#02 unknown2	OTNPQPOP
X#02 unknown3	OUPOOOOO
X#02size #02size	NLOPPVRP
X#03 #01	PPPPPSNP
X#03 #03	RNOOPVMO
X#03 #w0	WPPPROIP
X#03 chatter	PSOQNPPP
X#03 detail	MOWPMPPP
X#03 food()	OUQNMPPP
X#03 food(-	OVLPPPPP
X#03 food3	VSLPLPPP
X#03size #03size	MMPPPXOP
X#04 #03	VPPPPPJP
X#04 #04	SLOOQVNO
X#04 chatter	XKPPMPPP
X#04 food(-	OTNPPPPP
X#05 #05	YMNOPONQ
X#05 unknown3	OOOPTPPP
X#exact #0/002	MTPPPOPP
X#exact #01	PPPPOVLP
X#exact #02	MOPPPUPP
X#exact #03	NPPPVPLP
X#exact #exact	NMNONgEO
X#exact #unit	PPNPPTOP
X#exact #w0	OONPOTOR
X#exact aunit	WPPPPKNP
X#exact chatter	TUOPJPPP
X#exact detail	RPUNMOOO
X#exact detail()	LTOPROPP
X#exact detail(-	PNUOROOO
X#exact detail--	OMLOYOOP
X#exact food()	KOVNUOOO
X#exact food(-	OLUOTOOO
X#exact food-)	MOOOYOOO
X#exact food--	OKMO\\OOO
X#exact food2	MPWOOOOO
X#exact food3	KRTOROOO
X#exact measure	QPOPUQLO
X#exact unknown2	OPXPLPOP
X#exact unknown3	MXPOOOOO
X#unit #01	PPPPPVLP
X#unit #02	NSPPRPLP
X#unit #05	NQOOVONO
X#unit #unit	NLMNN_MP
X#unit #w3	NPPPWMOP
X#unit a	SPPPONPP
X#unit chatter()	MRRORPOO
X#unit detail	JTOOVPPP
X#unit energy	OOPPPOUO
X#unit food1	JUOPSPPP
X#unit food2	LUNOSPOP
X#unit food3	JVLPVPOP
X#unit measure	VSOPSLJP
X#unit seller	KWPPPPPP
X#unit unknown1	NSPPPPPP
X#unit unknown2	LSNPTPPP
X#w0 #02	UPPPPLPP
X#w0 #w0	POOOORQR
X#w0 #w1	TPPPPMOP
X#w0 a	ZPPPPGOP
X#w0 food2	KSNPTPPP
X#w0 food3	TPNPOPPP
X#w0 measure	PPPPTPLP
X#w0size #w0size	NMPPOYOP
X#w1 #w1	QNOOPUOO
X#w1 a	KPPPPVOP
X#w1 detail	JRSPQPPP
X#w1 food()	NTPOROOO
X#w1 unknown2	WNOPNPPP
X#w2 #w2	NONOMTSR
X#w2 a	SPPPPOOP
X#w2 chatter(-	MTPPPPPP
X#w2 food(-	OUKPRPPP
X#w3 #w3	ONOOMVRO
X#w3 food()	NOOPUPPP
Xa #01	RPPPTOKP
Xa #02	TPPPQPLP
Xa #03	NPPPTQNP
Xa #04	UPOPOONP
Xa #unit	UPPPTOJO
Xa #w1	LPPPUOPP
Xa a	QNNOKZPO
Xa aunit	VPPPPMOP
Xa chatter	XLOOOOOO
Xa detail	QQLOSPPP
Xa energy	PPPPRPSL
Xa food()	TPPNROOO
Xa food-)	RNLOXOOO
Xa food2	URLOPOOO
Xa measure()	KOPPQTQO
Xa unknown3	QRMORPOO
Xabout #03	JPPPPVPP
Xabout #04	LPPPPTPP
Xabout #exact	LPPPPQOT
Xabout chatter	UNOPOPPP
Xadded chatter	XONPKPPP
Xaexact aexact	MLOOOZOO
Xafter a	MPPPPSPP
Xafter chatter	TONPOPPP
Xair food()	MTMPRPPP
Xall chatter	UNNPOPPP
Xalso chatter	VOMPMPPP
Xalso food()	OVKPPPPP
Xam food(-	OWNPMPPP
Xamul chatter	LTPPPPPP
Xamul food()	PMOPUPPP
Xas a	SPPPPMPP
Xas food()	TPLPPPPP
Xasize #w1	KPPPPPVP
Xasize asize	MLOOO[QO
Xasize chatter	TNPPOPPP
Xat detail	XGQPPPPP
Xat food2	UNPPNPPP
Xat unknown1	LPPPTPPP
Xat unknown2	YLOPMPPP
Xate #02	NPPPPPRP
Xate #03	LPPPPRRP
Xate a	HPPPPXPP
Xate chatter	WONONPPP
Xate detail	WOMPNPPP
Xate detail(-	SKSPOPPP
Xate food()	K[KNQPPP
Xate measure	ONOPNTQP
Xate unknown2	WPNPLPPP
Xaunit #02	NTPPRNNP
Xaunit #04	LUPPROOP
Xaunit #05	LTOPUONO
Xaunit #w2	QUPPPKOP
Xaunit a	TPPPRLNP
Xaunit aunit	MKNNM_RO
Xaunit food2	KTOOTOOP
Xbarista chatter	LPUPPPPP
Xboss food()	WIPPPPPP
Xbought chatter	ULPPOPPP
Xbreakfast aunit	JPPPPWPP
Xbreakfast chatter	VLOPOPPP
Xbreakfast chatter(-	JYPPOOPP
Xbreakfast detail	KVOPPPPP
Xbreakfast detail(-	PNTPOPPP
Xbreakfast food()	JTUPLPPP
Xbrekky food()	OVOPLPPP
Xbrunch a	JPPPPVPP
Xbrunch chatter	VJPPPPPP
Xbrunch food(-	OUPPLPPP
Xby detail	LTPPPPPP
Xcant food()	VJPPPPPP
Xcanteen food()	MZMPLPPP
Xchippy chatter	KUPPPPPP
Xclub chatter	LUPPPPPP
Xcombo chatter	MUPPNPPP
Xcome food()	OPVPKPPP
Xcompose chatter	LTPPPPPP
Xcu chatter	LUPPPPPP
Xcut #w2	WPPPOMNP
Xcut chatter	IQUPQPPP
Xcut figure	KPPPUPPP
Xcut measure	QPOPVOLO
Xcut unknown1	JPPPWPPP
Xdad a	UPPPPKPP
Xdad food(-	VJPPPPPP
Xdessert chatter	TKPPRPPP
Xdetail #01	NPPPOJ[P
Xdetail #05	VONOMORO
Xdetail #exact	TPOPNF[N
Xdetail #unit	RQPPOJSR
Xdetail #w0	SOOPNPTM
Xdetail a	KOPPPTSP
Xdetail aunit	POPPPNTO
Xdetail detail	UQSNQLMN
Xdetail detail()	LUQNWMMN
Xdetail detail(-	OYTMPLMM
Xdetail detail--	OSNOVNNO
Xdetail energy	OPOPOOVO
Xdetail figure	VOPPLPPP
Xdetail food()	NRTQOOOO
Xdetail food-)	MPOOXOOO
Xdetail food--	PPMOUOOO
Xdetail food2	SMPOSOOO
Xdetail measure	PQPPNOTO
Xdetail unknown1	URMPMPPP
Xdetail unknown2	SOQPNPPP
Xdetail unknown3	UNQOOOOO
Xdid food(-	VJOPPPPP
Xdinner chatter	XHPPQPPP
Xdinner detail(-	NWNPNPPP
Xdinner energy	OPPPPTMP
Xdinner food()	MTSPNPPP
Xdinner food2	TLPPPPPP
Xdirty food()	PPTPMPPP
Xdorset #exact	PPPPPMSP
Xdrink chatter	VLPPOPPP
Xeat food()	PJMPYPPP
Xeaten chatter	UPLPOPPP
Xeating food(-	LTPPPPPP
Xenergy energy	PMNONUOU
Xevening detail	RMRPPPPP
Xeveryone detail(-	UKPPPPPP
Xeveryone food()	UJPPQPPP
Xeverything chatter	JRUPOPPP
Xfarmer chatter	KSRPPPPP
Xfigure #01	LPPPPUPP
Xfigure #02	OPPPOPSP
Xfigure #w1	TPPPPOMP
Xfigure a	IPPPPWPP
Xfigure aunit	SPPPPQKR
Xfigure chatter	RMOPRPPP
Xfigure detail	NULPQPPP
Xfigure figure	XPOONNOO
Xfigure food()	IWPORPPP
Xfigure food(-	LPNPWPPP
Xfigure food-)	PJOPXPPP
Xfigure measure	GPSPQTRP
Xfigure unknown2	SSOPLPPP
Xfilled chatter	JONPZPPP
Xfilled food()	PMKPXPPP
Xfinely chatter	MPVPNPPP
Xfinely detail	NPOPTPPP
Xfirst chatter	UMPPNPPP
Xfood #0.003	TPPPMPOP
Xfood #0.02	TPOPLOSO
Xfood #0/00	SOOOLOTQ
Xfood #0/000	UOOPNPOP
Xfood #01	RPPPOKWP
Xfood #01size	OOOPNNVP
Xfood #02	SOOONNUP
Xfood #02size	PPPPNLXP
Xfood #03	TOOOLPSO
Xfood #04	ROQOJMXP
Xfood #05	YMPNKNVN
Xfood #exact	TOOOODYT
Xfood #unit	PONOMNZO
Xfood #w0	OQRONMRR
Xfood #w1	TPOPMOPQ
Xfood #w1size	PPNPNNWP
Xfood #w2	WOOOLNQO
Xfood #w3	SPPOONRP
Xfood #x1	OOOPNOVP
Xfood #x2	MOOPMPYO
Xfood #x3	OOPPNPTP
Xfood aunit	ROOONPRP
Xfood chatter	TOTOMOOO
Xfood chatter()	WPQOLOOO
Xfood chatter(-	UOSOMOOO
Xfood chatter--	NOLOZOOO
Xfood detail	SPURKONO
Xfood detail()	OOXOMOOO
Xfood detail(-	NSWPKOOO
Xfood figure	UMQOPPOO
Xfood food()	QVXPMLLL
Xfood food(-	NYXOMLMM
Xfood food-)	QSTNRMMM
Xfood food--	OTQNSNNN
Xfood food1	QNVOPOOO
Xfood food2	RQVQKNNN
Xfood food3	SPVPLONN
Xfood measure	PNQOKPVP
Xfood measure()	RNNOQOSP
Xfood measure(-	QNWOLOOO
Xfood measure--	OOOOUOOO
Xfood milk(-	PUPPKPPP
Xfood seller	ZKROMONO
Xfood unknown1	XQJOPOOO
Xfood unknown2	YPSPHOOO
Xfood unknown3	TNURKONO
Xfood1 a	SPPPSLPP
Xfood1 chatter	SOOPPPPP
Xfood1 detail	ONMPUPPP
Xfood1 food()	SLTNPPPP
Xfood1 food(-	QIWPOPPP
Xfood1 food1	SQQNRMNN
Xfood1 food2	UMMOSPPP
Xfood1 measure	QOOPWMNO
Xfood1 unknown2	NPPPSPPP
Xfood2 #01	MPPPPUNP
Xfood2 #exact	NPPPOPTO
Xfood2 #unit	RPPPPLSQ
Xfood2 #w1	LPPPPTPP
Xfood2 a	QPPPTKPP
Xfood2 food()	ULOQPPPP
Xfood2 food1	MNRPSPPP
Xfood2 food2	QRUNQLNN
Xfood2 unknown1	MOPPUPPP
Xfood2 unknown2	MNQPTPPP
Xfood3 #02	KPPPTUMP
Xfood3 #exact	OPPPRJVO
Xfood3 #unit	OPPPOKYO
Xfood3 #w2	NONPUQOO
Xfood3 detail	NOVONPPP
Xfood3 detail(-	OMUPOPPP
Xfood3 food2	UQKPPPPP
Xfood3 food3	QPTNTMNN
Xfood3 measure	OOOPWQIR
Xfor a	MPPPOVPP
Xfor detail	YINPQPPP
Xfor detail(-	OULPRPPP
Xfor food(-	KWPMRPPP
Xfor food2	SKVPLPPP
Xfor measure	OPNPRSNP
Xfor unknown2	YLOPNOPP
Xfor unknown3	XHPPPPPP
Xforgot food()	UKPPPPPP
Xfridge food()	MVOPOPPP
Xfrom chatter	FPSPWPPP
Xfrom detail	OPLPUPPP
Xfull food()	POUPMPPP
Xgarden food()	PTNPNPPP
Xgave chatter	UKPPPPPP
Xgirl chatter(-	TLPPPPPP
Xgirl food()	PSPPNPPP
Xgo chatter	UPPPLPPP
Xgoing food()	UMPPOPPP
Xgot #w1	JPPPPQVP
Xgot a	KPPPPUPP
Xgot chatter	YNOPLPPP
Xgot food(-	IXPPPPPP
Xgot measure	SPPPTNLP
Xgrabbed a	JPPPPVPP
Xgraze chatter	LTPPPPPP
Xgs chatter	GYPPPPPP
Xgujju chatter	LTPPPPPP
Xgujju food()	PLVPNPPP
Xgym food()	TLPPPPPP
Xhad #01	KPPPPRTP
Xhad #03	LPPPPQSP
Xhad #unit	OOPPPRKU
Xhad #w0	LPPPPQPT
Xhad #w1	IPPPPQVP
Xhad #w2	JPPPPTRP
Xhad a	DPPPP]PP
Xhad aunit	JOPPPVNS
Xhad chatter	WOOPNOPP
Xhad detail(-	OTNPQPPP
Xhad food()	E\`LOPOPP
Xhad food(-	LWMPPPPP
Xhad measure	IPRPRUPP
Xhad unknown3	WKPPNPPP
Xhalmeoni food()	JVPPPPPP
Xharajuku food()	POWPJPPP
Xhas food()	PPRPNPPP
Xhe a	VPPPPJPP
Xhe food()	VLOOPPPP
Xhis food()	NSPPPPPP
Xhong chatter	LTPPPPPP
Xi #01	JPPPPOWP
Xi #02	JPPPPRUP
Xi #exact	LOPPPYOO
Xi #unit	LNOOPVRP
Xi #w2	NMOOPSUO
Xi #w3	ONOOOUPO
Xi #w5	UOPPPMPP
Xi a	IOPPPWSP
Xi asize	FPPPOTXP
Xi chatter	_OONJNOO
Xi detail	YNNOOOOO
Xi detail()	[IQONOOO
Xi detail(-	NWOOQNOO
Xi energy	NPPPPSTJ
Xi food()	JWORRNOO
Xi food(-	I\`JOQNOO
Xi food-)	QOOOVOOO
Xi food1	XMNOPOOO
Xi food2	YKMOROOO
Xi measure	PNOOQUNO
Xi measure()	PNPPOUOP
Xi measure(-	MUPPPOPP
Xi unknown1	\\NOOIOOP
Xi unknown2	bIMOLNOO
Xi unknown3	]JMONOOO
Xim a	VPPPPJPP
Xim food()	TNOPPPPP
Xindividual chatter	LPOPUPPP
Xinnocent chatter	KUPPPPPP
Xinside chatter	NUOPNPPP
Xit food()	MQTOOPPP
Xit food(-	IRUPPPPP
Xjust a	LPPPPUPP
Xjust chatter	UOOPNPPP
Xjust food()	NPUONPPP
Xkid food()	UKPPPPPP
Xkind detail(-	PNVPLPPP
Xkonbini chatter	LTPPPPPP
Xlast chatter	UMPPOPPP
Xleft food()	SNNROPPP
Xlightly chatter	LPSPRPPP
Xlike #03	HPPPPSSS
Xliterally food()	OOYPIPPP
Xlondon chatter	HUPPSPPP
Xlouisa chatter	KUPPPPPP
Xlunch #w0	TPRPPMNO
Xlunch a	JPPPPVPP
Xlunch aunit	MPPPPUNP
Xlunch chatter	MNQPUOPP
Xlunch detail(-	OOMPVPPP
Xlunch energy	NOPPPPOT
Xlunch food()	OUJNUPPP
Xlunch food(-	KRKPYPPP
Xlunch food-)	ONNPVPPP
Xlunch food1	RPPPOPPP
Xlunch food2	ROMPTOPP
Xlunch food3	NPOPSPPP
Xmade a	TPPPPMPP
Xmade chatter	XJPPNPPP
Xmanner chatter	KUPPPPPP
Xmarigold chatter	JVPPPPPP
Xmaybe #w3	IPPPPRUP
Xmaybe #w4	JPOPPPXP
Xme food()	TONPPPPP
Xmeal #02	WPPPPJOP
Xmeal chatter(-	SNPPOPPP
Xmeasure #exact	OPPPOKST
Xmeasure #unit	PRTPPMKR
Xmeasure chatter(-	PSSPJPPP
Xmeasure detail	IPXQNPPP
Xmeasure detail()	ONUPNPPP
Xmeasure detail(-	PMRPQPPP
Xmeasure food()	QLUOQPOO
Xmeasure food(-	RJTPQPPP
Xmeasure measure	TMQNLSOQ
Xmeasure measure()	NXQOMPMQ
Xmeasure measure(-	N[SNLMNN
Xmeasure milk(-	PLOPVPPP
Xmeasure milk-)	OOOOUPOP
Xmeasure unknown1	UPPPLPPP
Xmeasure unknown3	NNPOVPPP
Xmilk milk(-	NYPPLOPO
Xmom food(-	JVOPQPPP
Xmorning a	LPPPPTPP
Xmostly food()	MMWPPPPP
Xmtr chatter	LTPPPPPP
Xmtr food()	PTLPPPPP
Xmum chatter	TMPPPPPP
Xmum detail(-	MSPPPPPP
Xmy #exact	GPPPPXQO
Xmy #w1	LPPPPUPP
Xmy aunit	HPPPPYOP
Xmy chatter	_HOPKOPP
Xmy chatter(-	WKPPOPPP
Xmy detail()	YHPPPPPP
Xmy detail(-	QTQPLPPP
Xmy food()	QRQONOOP
Xmy measure	VOPPOMOP
Xmy unknown2	XKPPNPPP
Xnan food()	LTQPPPPP
Xnani food()	LSQPPPPP
Xneed food()	UOLPPPPP
Xneighbour food()	LTPPPPPP
Xnice detail	PKUPPPPP
Xoffice chatter	SNOPPPPP
Xoffice food(-	LWOPMPPP
Xonly a	IPPPPWPP
Xonly detail	LTPPPPPP
Xordered food(-	JVPPPPPP
Xpacked food()	QLOPTPPP
Xpan chatter	JSUPNPPP
Xpeel chatter	LPTPQPPP
Xperiod #01	TPPPPLPP
Xpicked a	IPPPPWPP
Xplane food()	PWOPKPPP
Xpopped chatter	KNOPXPPP
Xpost food()	NTMPQPPP
Xpre chatter	IROPVPPP
Xpre detail	MPNPUPPP
Xpre food()	LULPSPPP
Xprepared chatter	JPQRSPPP
Xpub chatter	JRVPNPPP
Xquick #05	KOPPPPPV
Xrandom chatter()	TLPPPPPP
Xready chatter	GPRPXPPP
Xremedy food()	PLSPQPPP
Xsaffola chatter	LTPPPPPP
Xsay food()	TLPPPPPP
Xseller #02	NPPPWMOP
Xseller #03	JPPPPOWP
Xseller #unit	OPQPRIVO
Xseller #w2	PORPVKNP
Xseller a	KPPPZNNP
Xseller chatter	BUSPWPPP
Xseller detail	GM\\SNPOP
Xseller detail(-	POMPUPPP
Xseller detail--	RNUPKPPP
Xseller food()	MMUOSOOO
Xseller food(-	NPRPRPOP
Xseller food-)	QOKPVPPP
Xseller food1	MNNPXPOP
Xseller food2	KSQPQPPP
Xseller food3	QMPPTPPP
Xseller measure	INQPQOYO
Xseller measure(-	OHQPXPPP
Xseller seller(-	P[OOMMOO
Xseller unknown1	GPYPRPPP
Xseller unknown2	GPOP[PPP
Xseller unknown3	LJMQ]POP
Xshe a	SPPPPMPP
Xsingle chatter	JOUPRPPP
Xsnack #01	SPPPPMPP
Xsnack chatter	[HOPOPPP
Xsnack food()	KXSPKPPP
Xsome chatter	XMNPNPPP
Xsome detail()	MTPPOPPP
Xsome food()	I\\NMPPPP
Xsome food(-	NXMPOPPP
Xsomeone food()	KUPPPPPP
Xstole #02	KPPPPUPP
Xstole #03	LPPPPTPP
Xstole chatter	ULPPOPPP
Xstore #unit	PPPPOLUO
Xstreet food()	NMWPOPPP
Xsunday food()	JVOPPPPP
Xsuper food()	PNWPKPPP
Xsuper measure()	UPPPNNOO
Xtable #03	TPPPPLPP
Xtake a	TPPPPLPP
Xthat a	\\PPPPEPP
Xthat chatter	RNSPMPPP
Xthat food()	XGUNOPPP
Xthere food()	JXPNPPPP
Xthere food(-	LTPPPPPP
Xthere food2	KTPPRPPP
Xthey a	SPPPPKRP
Xthi a	KPPPPUPP
Xthi food()	SUMPMPPP
Xthi food2	VMOPPPPP
Xthink food()	ONUPNPPP
Xthought food()	VKPPPPPP
Xthrew chatter	WONPMPPP
Xthrew food()	NQRPOPPP
Xto chatter	TONPPPPP
Xto detail	VJPPPPPP
Xtonight a	JPPPPVPP
Xtonight food()	MVNPPPPP
Xtonight unknown3	UKPPPPPP
Xtoo food()	VJPPQPPP
Xuh a	JPPPPVPP
Xuh chatter	UOOPOPPP
Xum a	KPPPPUPP
Xum chatter	VMNPOPPP
Xum food()	HXQPOPPP
Xuncle chatter	KTPPQPPP
Xunknown1 #02	IPPPPUSP
Xunknown1 #03	VOPPPKPP
Xunknown1 #w0	VPNPPOMP
Xunknown1 #w1	LPPPPRRP
Xunknown1 a	SPPPQLPP
Xunknown1 aunit	SPPPPJSP
Xunknown1 detail	QNNQTPPP
Xunknown1 detail(-	XJNQPPPP
Xunknown1 food()	^HKNROOO
Xunknown1 food(-	UJMRSPPP
Xunknown1 unknown1	]NNNPMNN
Xunknown2 #exact	TPPPPLQP
Xunknown2 a	TPPPPLPP
Xunknown2 chatter	NONOVPPP
Xunknown2 detail	RMONVPPP
Xunknown2 detail(-	QOKPVPPP
Xunknown2 energy	UPPPPNOM
Xunknown2 food()	VHRRPPPP
Xunknown2 food(-	YFPQQPPP
Xunknown2 measure	VSOPPJOP
Xunknown2 unknown1	VOOPNPOP
Xunknown2 unknown2	XOSNOMNN
Xunknown2 unknown3	MROPRPPP
Xunknown3 #02	PPRPOJUP
Xunknown3 #unit	NOOPOM[M
Xunknown3 a	TPPPOMPP
Xunknown3 asize	VPPPPJPP
Xunknown3 detail	UKIPWPPP
Xunknown3 energy	XPPPPKPM
Xunknown3 food()	PLVOPOOO
Xunknown3 food(-	TKSPNPPP
Xunknown3 food2	PMVPNPPP
Xunknown3 unknown3	QWSNNMNN
Xwalked energy	UPPPPPPK
Xwanted food()	SMPPPPPP
Xwas food()	VJPPPPPP
Xwashed chatter	KPVPOPPP
Xwe a	RPPPPNPP
Xwe chatter	VNOPNPPP
Xwe food()	KYMOPPPP
Xwe food(-	JVPPPPPP
Xweek #02	XPPPPHPP
Xwell #w1	TPPPPOMP
Xwent aunit	MPPPPPSP
Xwhen chatter	PQOPRPPP
Xwhen detail	A^MPUOPP
Xwhen food()	IWLOVPPP
Xwhen food(-	NRMPTPPP
Xwhen food-)	OONPUPPP
Xwhen food1	LROPTPPP
Xwhen food2	GWNPVPPP
Xwhich chatter	YONOMOOO
Xwhipped chatter	KPSPRPPP
Xwhipped food()	PPMPTPPP
Xyou food()	NPUOMPPP
Yabout #04	GPPPPTVP
Yabout #exact	LPPPPPPT
Yabout #w4	LOPPPQUP
Yabout aunit	MPPPPPQS
Yabout chatter	XONPLPPP
Yabout food()	SPNPPPPP
Yabout food(-	VKPPPPPP
Yabsolutely food()	TNPNPPPP
Yactual food()	TQOLPPPP
Yactually #w2	KPPPPPUP
Yadded a	LPPPPTPP
Yadded detail	MTMOTPPP
Yadded food()	OWLOOPPP
Yafter #w2	VPOPPPKP
Yafter food()	SUIOOPPP
Yafter unknown3	UNOOOPPP
Yafternoon measure(-	POSPNPPP
Yah food-)	PPVPJPPP
Yair food()	PROPNPPP
Yall food()	VMLORPPP
Yam chatter	WMOPMPPP
Yam food()	IYOPPPPP
Yam food(-	PTPPMPPP
Yamul food()	OLOPWPPP
Yany chatter	KPPSRPPP
Yany food()	JPPWPPPP
Yapprox energy	PPPPPPLT
Yare food()	XJOOOPPP
Yaround #w2	TPPPPPMP
Yaround #w3	UPPPPPLP
Yaround detail	KQUPPPPP
Yaround food()	MMXOOPPP
Yas a	SPPPPNPP
Yas food()	ZHUOJPPP
Yat #01	SPPPPSKP
Yat #02	RPPPPPOP
Yat #03	UOPPPNNP
Yat #w2	UPPPPOMP
Yat chatter	TLOPRPPP
Yat detail	XOMOMPPP
Yat detail(-	VJPPPPPP
Yat energy	MPPPPPXL
Yat food()	[QINNPOP
Yat food(-	ZKNONPPP
Yat food-)	UNOPNPPP
Yat food3	XNNPMPPP
Yat measure	VPOPQPLP
Yat unknown2	UOOPOPPP
Yat unknown3	SRNOOPPP
Yate #0/00	NPPPPPLV
Yate #01	LPPPPOUP
Yate #02	KPPPPQUP
Yate #03	KPPPPRRP
Yate #w2	OOPPPOTP
Yate a	PPPPOORP
Yate chatter	VOTPHPPP
Yate detail	SNVPKPPP
Yate detail()	RMWPJPPP
Yate food()	MYMONPPP
Yate food-)	LSOPSPPP
Yate food2	QOUPKPPP
Yate measure	MNQPMTSP
Yate measure(-	PULPPPPP
Yate unknown1	WOOPKPPP
Yate unknown2	ZNNPKPOP
Yaunty food()	UNMPPPPP
Ybad food()	TMPOPPPP
Ybase detail	VPLPNPPP
Ybase food()	ONXOKPPP
Ybefore food()	RPNPPPPP
Ybetween a	TPPPPLPP
Ybetween detail(-	PLVPOPPP
Ybf food()	NUPPNPPP
Ybirthday food()	KPPPUPPP
Yblended food(-	PMTPPPPP
Yblue food()	POLPVPPP
Ybone #exact	PPPPPLUP
Ybone food()	PULPPPPP
Ybone food(-	ONMPVPPP
Yboth detail	KPUPPPPP
Yboth measure	KPPPOPWP
Ybother food()	WMMOPPPP
Ybought a	UPPPPKPP
Yboy food()	UOLPPPPP
Ybreak #01	MPPPPTOP
Ybreak food()	NURPKPPP
Ybreak food(-	PUOPMPPP
Ybreakfast #exact	UPPPPLOO
Ybreakfast chatter	WOOPLPPP
Ybreakfast detail(-	PPTPNOPP
Ybreakfast food()	LTVPKPPP
Ybrekky food()	NRTPMPPP
Ybrought a	JPPPOXOP
Ybrought food()	LSQPQPPP
Ybrought food(-	MUOPPPPP
Ybrunch food()	NPTPOPPP
Ybrunch food(-	PUOPLPPP
Ybuilt food()	OMTPPPPP
Ybuy food()	YNIPPPPP
Yby #02	PPPPPTMP
Yby #w1	TPPPPPMP
Yby food()	QJWOPPPP
Yby food(-	VJPPPPPP
Ycafe #w0	UPOPPLOP
Ycafe food()	LOTORPPP
Ycame a	LPPPPTPP
Ycanteen food()	MZMPLPPP
Ycarb #exact	UPPPPKPP
Ycarb food()	PWMPMPPP
Yclass #w2	VPPPPLNP
Yclass a	LPPPPWNP
Yclass food()	TQLPOPPP
Yclub food()	QQSPLPPP
Yclub food-)	POOPSPPP
Ycombining food()	OPVMNPPP
Ycombo food()	PMYPKPPP
Ycombo food(-	PMYPJPPP
Ycombo food2	NPKPWPPP
Ycombo unknown3	ONXPLPPP
Ycomforting detail	VOLPOPPP
Ycomposed detail(-	PJVPPPPP
Yconsisted detail	YKLPPPPP
Yconsisted food()	NOUPOPPP
Yconsumed detail	OQTSJPPP
Yconsumed food()	OPTPLPPP
Ycooking food()	TMPPPPPP
Ycouch food()	TNNPPPPP
Ycovered food()	MNRPTPPP
Ycovered unknown2	KPRPSPPP
Ycraving detail(-	TLPPPPPP
Ycrazy food()	PPLPTPPP
Yday #02	ZPPPPKLP
Yday #03	TPPPPMPP
Yday #04	UOPPOOOP
Yday a	KPPPPUPP
Yday food()	SSLPOPPP
Yday food2	MQOPSPPP
Yday food3	KVPPPPPP
Ydevoured chatter	SNPPPPPP
Ydid food-)	PWPPJPPP
Ydinner #unit	RPPPPUJP
Ydinner detail(-	OXMPMPPP
Ydinner energy	NPPPPSLU
Ydinner food()	KVPPPPPP
Ydinner food2	SMOPRPPP
Ydipped detail	TONPOPPP
Ydipped food()	ITRPQPPP
Ydipped food(-	PZGPPPPP
Ydipped food3	NOTPOPPP
Ydirty food()	PLUPOPPP
Ydog food2	PPUPLPPP
Ydorset #exact	PPPPPMSP
Ydrank #w0	OPPPPPUM
Ydrank detail	SNUPJPPP
Ydrank food()	PPUPMPPP
Ydrank food2	WLMPPPPP
Ydrank measure	OTPPPMPP
Ydrink chatter(-	PKPPVPPP
Yduring food()	UMNPPPPP
Yeach detail	KOXPOPPP
Yeach detail(-	OTMPOPPP
Yeach food()	OVNOOPPP
Yeach food(-	PWNPLPPP
Yeat detail	NPJPXPPP
Yeat food()	NKNRXPPP
Yeat food2	KQPTPPPP
Yeating a	LPPPNVPP
Yeating detail(-	SKSPOPPP
Yenergy food()	POXPJPPP
Yenergy food2	NPNPTPPP
Yenergy unknown1	LPPPTPPP
Yenjoyed #exact	MPPPPUOP
Yenjoyed a	JPPPPXPP
Yenjoyed chatter	PNLPWPPP
Yenjoyed detail	QOMOWOOO
Yenjoyed detail()	QNOOUOOO
Yenjoyed food()	OMIO_OOO
Yenjoyed food(-	MPKPZPPP
Yenjoyed food-)	ONNPVOPP
Yenjoyed food2	JSKOYPPP
Yenjoyed food3	JSOPTPPP
Yenjoyed measure	LRRPUNNO
Yenjoyed unknown1	HPOP[PPP
Yenjoyed unknown2	YLOPMPPP
Yer food()	LUPPOPPP
Yeverything food()	NMPPVPPP
Yeverything food(-	PUMPOPPP
Yface food()	RLRPPPPP
Yfilled chatter(-	ONVPNPPP
Yfilled detail(-	PLVPOPPP
Yfilled food()	MNROWOOO
Yfilled food(-	PKTPRPPP
Yfilled unknown3	JOSPTPPP
Yfilling food()	ONLPWPPP
Yfinely detail	NONPUPPP
Yfinish food()	MOOUPPPP
Yfood food()	LVOPOPPP
Yfor #01	WPPPPLNP
Yfor #w1	SPPPPQLP
Yfor aunit	TPPPPKPQ
Yfor chatter	ZMOOMPOO
Yfor detail(-	MSPPPPPP
Yfor food()	SMPPQPPP
Yfor food2	WOONNPPP
Yforgot food()	RKPTPPPP
Yfrench detail	PPMPTPPP
Yfridge food()	MUPPOPPP
Yfrom #02	LPPPPVOP
Yfrom #exact	OPPPPULP
Yfrom #unit	NPPPPTKS
Yfrom #w0	KPOPPNVR
Yfrom a	VPPPPLOP
Yfrom aunit	TPPPPRLO
Yfrom detail	QMPOSPPP
Yfrom detail(-	QJVPPPPP
Yfrom food()	VB\\NOPOP
Yfrom food(-	VFVOOPPP
Yfrom food3	SLTOPPOP
Yfrom measure	XPOPQOMN
Yfrom seller	TOOOPPOP
Yfrom unknown2	NOSPQPOP
Yfull food()	NMWOOPPP
Yfull measure	IPPPOSVP
Yfully food()	PNMPUPPP
Ygarden detail	ULPPPPPP
Ygarden food()	OVKPRPPP
Ygardenia food(-	PVOPLPPP
Ygirl food()	QROPOPPP
Ygive a	TPPPPLPP
Ygiven aunit	TPPPPLPP
Ygoing food()	YLNONPPP
Ygot food(-	NUNPPPPP
Ygrabbed a	MPPPPSPP
Ygujju food()	PLVPNPPP
Ygym food()	KYLPPPPP
Yhad #01	JPPPPQRS
Yhad #02	JPPPPNVR
Yhad #03	IPPPOTTP
Yhad #exact	NPOPPRTN
Yhad #unit	RNOOORMS
Yhad #w0	LOOPOQWN
Yhad #w2	WMOOONRO
Yhad #w3	NOOPORTP
Yhad asize	LOPPORTP
Yhad aunit	PNOOOPTQ
Yhad chatter	VQPNNONO
Yhad chatter--	NPWPLPPP
Yhad detail	PRUONOOO
Yhad detail(-	QWKORNOO
Yhad energy	OPPPOWQJ
Yhad food()	MYUOLNNO
Yhad food(-	RVNOOOOO
Yhad food-)	PMMOZOOO
Yhad measure	JQROOQUO
Yhad unknown1	^NNOHOOO
Yhad unknown2	WONONOOO
Yhad unknown3	XLNOPOOO
Yharajuku food()	POWPJPPP
Yhas food()	OKYONPPP
Yhas food(-	PNTOOPPP
Yhave #w2	LPPPPPTP
Yhave food()	WJMSOPPP
Yhaving food()	VKPPPPPP
Yhelga food()	PTRPJPPP
Yhim a	TPPPPLPP
Yhold food()	MOLXPPPP
Yhold food(-	PNOVNPPP
Yhome #w1	KPPPPRSP
Yhome detail(-	PTLPPPPP
Yhome food2	ONVPNPPP
Yhotel food()	OVMPNPPP
Yhour chatter	LPPPTPPP
Yhovi food()	PWOPKPPP
Yhow food()	VNNPOPPP
Yi #exact	KPPPPWOP
Yi #w2	NOPPPTOP
Yi aunit	PPPPOTNP
Yi chatter	YOOPJPPP
Yi detail	WMQPMOPP
Yi food2	UOOPNPPP
Yi unknown2	WMPONPOP
Yi unknown3	XMOPNOPP
Yim a	VPPPPKPP
Yim food()	TMOPPPPP
Yincluded food()	PLVPPPPP
Yinside food()	LMSPTPPP
Yinside measure	RPPPSMNP
Yinto detail	RIVPPPPP
Yinto figure	KPPPUPPP
Yinto measure	PPOPWOLO
Yinto unknown1	JPPPWPPP
Yinto unknown3	JPSPTPPP
Yis a	TPPPSJPP
Yis chatter	UPPPLPPP
Yis detail(-	SIVPOPPP
Yis food()	SHWOPPPP
Yis food2	TOOPOPPP
Yit detail	RUKPNPPP
Yit food()	PWLOOPPP
Yit food(-	OXJPPPPP
Yits detail	LOUPPPPP
Yjump chatter	MPPPTPPP
Yjust #w2	MOPPPNVP
Yjust a	KPPPPUPP
Yjust detail()	LTPPPPPP
Yjust food()	KR]OJPOP
Yjust food(-	OQMPSPPP
Yka food()	UMOPNPPP
Ykey food()	PPLPTPPP
Ykind detail(-	PNWPKPPP
Yknow food()	NPVOMPPP
Ylate chatter	LPPPUPPP
Ylater a	LPPPPUPP
Yleft #w0	TPOPPMOS
Yleft aunit	WPPPPLMP
Yleg detail	OPSRMPPP
Yleg food()	PWKPOPPP
Yless detail	PPJPVPPP
Ylike #03	IPPPPSRR
Ylike #04	KPPPPPVP
Ylike #w3	KOPPPTSP
Ylike #w4	KOPPPVRP
Ylike a	YPPPPGQP
Ylike detail(-	VKPPPPPP
Ylike food()	[KMOOPPP
Ylike food2	TMPPPPPP
Ylist food()	[MIPPPPP
Yliterally food()	OOWPLPPP
Ylog a	KPPPPUPP
Ylondon detail	NMXPMPPP
Ylong food2	LOOPWPPP
Ylost #exact	UPPPPKPP
Ylunch #exact	XPPPPHQP
Ylunch a	VPPPPJPP
Ylunch chatter	TQOPNPPP
Ylunch energy	QOPPPOOR
Ylunch food()	L^LOLPPP
Ylunch food-)	RRQPLPPP
Ymade #unit	RPOPPTNO
Ymade chatter	WOMPNOPP
Ymade detail	OLWPOPPP
Ymade detail(-	MOUPPPPP
Ymade food()	IP\\OMOPP
Ymade food(-	IQWPOPPP
Ymade measure(-	OMVPPPPP
Ymade unknown3	JSRPRPPP
Ymake food(-	VJPPPPPP
Ymaking food()	YJOOOPPP
Ymate #unit	PPOPPNUO
Ymate food-)	PPVPJPPP
Ymaybe detail	UNPPNPPP
Yme #02	JPPPPVPP
Yme food()	RRMOPPPP
Ymeal #02	WPPPPJOP
Ymeal detail	ULRPNPPP
Ymeal food(-	POXPJPPP
Ymean food()	MNXOOPPP
Ymeaning food()	PJVPPPPP
Ymicrowave detail	KQOPTPPP
Ymicrowave food()	POKPVPPP
Yminute food()	OLOPWPPP
Yminute food(-	PLOPVPPP
Ymix detail	POLPUPPP
Ymix food()	OPJPXPPP
Ymix food2	POUPLPPP
Ymodest detail	MQTPNPPP
Ymom chatter	MPPPSPPP
Ymore food()	QUIORPPP
Ymore food(-	OTNPPPPP
Ymorning a	KPPPPWNP
Ymostly food()	LMXOPPPP
Ymtr food()	PTLPPPPP
Ymum food()	KWNPQPPP
Ymy chatter	VNOPOPPP
Ymy detail(-	OVMPOPPP
Ymy food()	RTLOPPPP
Ymy food(-	LVNPPPPP
Ymy food-)	TLOPRPPP
Ymy food2	UOOONPPP
Ymy food3	UMOPOPPP
Ymy measure	WOOPOPLO
Ymy unknown2	UOOPOOPP
Ymy unknown3	VLOPPPPP
Ymyself detail	UKPPQPPP
Ynew food()	SLMPUPPP
Ynibbled food()	LSPPRPPP
Ynight #unit	PPPPPKUP
Ynight food()	MYNOMPPP
Ynight food2	NVNPOPPP
Yno #01	RPPPYJLP
Yno #02	TPPOVKLP
Yno #03	RPPOSNOP
Yno #exact	PPPPPYIO
Yno chatter	SOORNPPP
Yno detail	NPNZKPPP
Yno detail(-	QMLWOPPP
Yno food()	KKK_ROOO
Yno food(-	TGMXRPPP
Yno food-)	PMNOWPOP
Yno food2	HQNZOPPP
Yno food3	IOOWSPPP
Yno measure	KPNRQQWN
Yno unknown3	FOOWVPPP
Ynorth food()	PLUPOPPP
Ynot #w1	VPPPPPJP
Ynot a	PPPPSMPP
Ynot detail	XOKOOPPP
Ynot detail(-	PLPPUPPP
Ynot food()	YOJMRPPP
Ynote food()	UNMPPPPP
Ynow #w0	UPPPPNMO
Ynow food()	UPMPOPPP
Yoff a	UPPPPKPP
Yoff energy	UPPPPPPK
Yokay food()	MVOPOPPP
Yonly #w0	MPOPPRVL
Yonly a	KPPPPUPP
Yonly food()	OTOPNPPP
Yopened food()	RKPPSPPP
Yordered detail	VKPPPPPP
Yother #w0	UPPPRPKN
Your #01	TPPPPONP
Yout chatter(-	MTPPPPPP
Yout food()	THPVOPPP
Yout food(-	QLPSPPPP
Yout measure	VPPPPPKP
Yover a	NPPPPRPP
Yover detail	VMNPOPPP
Yover food()	JXSMOPPP
Ypassed food()	VMNPOPPP
Ypast #w2	SPPPPPMP
Yper measure	WPPPOPKP
Ypersonal food()	OOVPLPPP
Ypick food(-	PLYPKPPP
Ypick food-)	PNMPVPPP
Ypiping detail	UMPPOPPP
Yplease food()	PRNPPPPP
Ypm food()	LVPOOPPP
Ypopped chatter	MNOPWPPP
Ypost food()	PTIPSPPP
Ypre detail	MPNPUPPP
Yprep food()	PKTPRPPP
Yprepared a	KPPPPUPP
Ypretty measure	NPPPPPSP
Yproblem measure	OPOPLPVP
Yproper food()	PNMPVPPP
Ypub chatter	LPVPNPPP
Yquaker detail	ONOPUPPP
Yquaker food()	TNLPSPPP
Yquaker food(-	PLOPUPPP
Yquick #05	KOPPPPPV
Yreading food()	WLMPPPPP
Yready chatter	KPPPVPPP
Yready detail	OPMPUPPP
Yready detail(-	PVLPOPPP
Yremedy food()	PLSPQPPP
Yroom unknown1	LPPPTPPP
Yroot food()	OOLPVPPP
Yround food()	NOSPQPPP
Ysaid #exact	LPPPPTPP
Ysavoured aunit	NPPPPRPP
Ysecond food()	MWOPNPPP
Ysee food1	LPVPOPPP
Yself food2	OPNPUPPP
Ysent food()	JVPPPPPP
Yset detail(-	PMUPOPPP
Yset food()	OJ^PIPPP
Yset food(-	POXPIPPP
Yshare food()	OKWPOPPP
Ysince detail	UONPPPPP
Ysince food()	VNPPMPPP
Ysingle food2	KXNPOPPP
Ysingle measure	JPPPOQWP
Ysipped detail	VMOPNPPP
Ysized measure	KOPPOXQP
Yslow food()	KRUPNPPP
Ysmothered food()	SMKPUPPP
Ysnack #01	SPPPPMOP
Ysnack food()	J\\QPIPPP
Ysnack measure	ROOPUNNP
Ysnacked chatter	LRUPNPPP
Ysome detail()	MTPPOPPP
Ysome food()	IXSNOPPP
Ysome food(-	MVPPMPPP
Ysorry #02	KPPPPPUP
Yspecial food()	POXPJPPP
Ysplit detail	SLSPNPPP
Ystall #04	UPPPPPLP
Ystandard detail	NPOPTPPP
Ystart food()	JYMPPPPP
Ystirred chatter	SPOPNPPP
Ystirred food()	PKWPNPPP
Ystole #02	KPPPPUPP
Ystole #03	LPPPPTPP
Ystole chatter	TMPPOPPP
Ystore #unit	OPPPOLVO
Ystore food(-	PNOPUPPP
Ystrength food()	PLNPVPPP
Ysuch a	WPPPPIPP
Ysummer food()	PMUPOPPP
Ysunday food()	QKVPOPPP
Ysuper food()	POWPKPPP
Ysuper measure()	UPPPNNOO
Ytable #03	SPPPPNOP
Ytake #03	OPPPUPLP
Ytekka food()	PMVPNPPP
Ytemple #01	MPPPPLWP
Ythan food()	VLOPPPPP
Ythanksgiving food()	NQUPMPPP
Ythat #w1	UPPPPNMP
Ythat a	YPPPPGPP
Ythat detail	JPUPQPPP
Ythoda food()	KVOPPPPP
Ythose #w2	UPPPPNMP
Yto asize	KPPPPVOP
Yto aunit	IPPPPSTP
Yto chatter	QNOPSPPP
Yto detail	VLPPOPPP
Yto food()	WLORNPPP
Yto food2	VNOPNPPP
Ytoday food()	SSKPPPPP
Ytoo detail	TPMPOPPP
Ytook #w1	KPPPPPUP
Ytopped food()	OSNPRPPP
Ytopped food(-	OWLPOPPP
Ytossed food()	RLSPQPPP
Ytown #01	PPPPTMPP
Ytown detail(-	PLPPUPPP
Ytried a	VPPPPJPP
Ytype food1	KPOPWPPP
Yuh a	HPPPPXPP
Yuh aunit	MPPPPTOP
Yuh detail	OLUPPPPP
Yuh detail(-	PRMPSPPP
Yum chatter	VNOPOOPP
Yum food()	HZSPMPPP
Yundefined #0,0005	VOOPMPOO
Yundefined #0.002	YNOONOOP
Yundefined #0.003	XMOPNOOP
Yundefined #0.03	XMOPOOOP
Yundefined #0.04	WLPPOOPP
Yundefined #0/00	PLPOMWQP
Yundefined #0/000	ZMOPOMOP
Yundefined #0/00size	NNPPMTSP
Yundefined #00	UNOOPQOO
Yundefined #01	RMOOMTTO
Yundefined #01size	OMOONUTO
Yundefined #02	QNOOOTQO
Yundefined #02size	NMOPNVTO
Yundefined #03	QONONTRO
Yundefined #03size	MMOPOVSP
Yundefined #04	QPQOOROO
Yundefined #exact	QLMNMTUR
Yundefined #unit	PMONMTTP
Yundefined #w0	OOROMQRR
Yundefined #w0size	PMOOMVRO
Yundefined #x1	OMOPNSUP
Yundefined #x2	ONOOMOYO
Yundefined #x3	OOPPNPUP
Yundefined a	TNOOQQOO
Yundefined aexact	RMPPMVOP
Yundefined asize	SMOONTQO
Yundefined aunit	TMNONSRO
Yundefined chatter	SSSNRLMN
Yundefined chatter()	PXSNMLNN
Yundefined chatter(-	O\\SMOLMN
Yundefined chatter--	NNQOXONO
Yundefined detail	QVSOQMMN
Yundefined detail()	IWUNSNNN
Yundefined detail(-	MZVMPLMM
Yundefined detail--	NOTNWMNN
Yundefined energy	QLOONQRT
Yundefined figure	TSPOONOO
Yundefined food()	O[WLPKKL
Yundefined food(-	N[TLRLLM
Yundefined food-)	OSSNXMLM
Yundefined food--	OTQNVMMN
Yundefined food1	WRSNMMNN
Yundefined food2	OVXMNLMN
Yundefined food3	RTUMQMMM
Yundefined measure	PMRNNTPQ
Yundefined measure(-	NXTNNMNN
Yundefined measure-)	MNOPSTPP
Yundefined measure--	MNMO]ONO
Yundefined milk()	MXOOPOOO
Yundefined milk(-	NWMOQOOO
Yundefined milk-)	OOOOVOOO
Yundefined seller	SUPOOMNO
Yundefined seller()	H\\PPONPP
Yundefined seller(-	O\\QNKMNO
Yundefined unknown1	WPONQMNN
Yundefined unknown2	MTUNRMNN
Yundefined unknown3	QXRNPLMN
Yunder food2	VMOPOPPP
Yup chatter	XOPPJPPP
Yup food()	RQOOPPPP
Yup food(-	MTSPMPPP
Yup food-)	NMOPXPOP
Yup food2	XLNPPPPP
Yupon detail	TLPPPPPP
Yusual food()	LOYPLPPP
Yvery food()	TMOOPPPP
Ywalk food()	VMLPQPPP
Ywanted food()	UKPPPPPP
Ywas #02	KPPPPSSP
Ywas asize	LPPPPVPP
Ywas chatter	UKLOVOOO
Ywas detail	QOOOTOOO
Ywas detail()	PMNOWOOO
Ywas detail(-	MSNOTOOO
Ywas energy	RPPPPNTN
Ywas food()	IRONZOOO
Ywas food(-	HPSOWOPP
Ywas food-)	NMPOWOOO
Ywas food2	RNMOVOOO
Ywas food3	MNMPYPPP
Ywas measure	PQQOUOLO
Ywas unknown1	LOOPWPPP
Ywas unknown2	]NKOMOOO
Ywatched food()	VLOPPPPP
Ywatching food()	VOLPPPPP
Yweighed detail	IPXPPPPP
Ywell #w0	MPPPPPUN
Ywell food()	TMOPPPPP
Ywent food()	VKOPPPPP
Ywere detail	UKPPPPPP
Ywere food()	HXTONPPP
Ywhile food()	WOLOPPPP
Ywhipped food()	PNQPRPPP
Ywithout chatter	OOOTOPPP
Ywithout detail	NOLTRPPP
Ywithout detail(-	NOLWPPPP
Ywithout food()	HLIcOPPP
Ywithout food(-	OLMYPPPP
Ywithout food2	JPNVRPPP
Ywonder food()	PTLPPPPP
Ywork food()	OUTOJPPP
Ywrapped food()	ONUPOPPP
Yyour food()	VMMPPPPP
Zabout a	VPPPPJPP
Zabout aunit	VPPPPKPP
Zabout detail	SPPPMPPP
Zabout food()	LWRPMPPP
Zabout food(-	LVPPNPPP
Zabout food--	PUOPMPPP
Zactually a	YPPPPGPP
Zadded aunit	VPPPPKPP
Zadded chatter	IPOOYPPP
Zadded detail	KSKPXOOO
Zadded detail()	PNPPTPPP
Zadded food()	LKJR_OPP
Zadded food2	MQKPYPPP
Zadded unknown1	NOOPUPPP
Zafter #01	LPPPPTPP
Zafter #02	LPPPPUPP
Zafter chatter	UNOPOPPP
Zafter food()	QUPPLPPP
Zafter seller	KUPPPPPP
Zafter unknown3	SPNPPPPP
Zagain a	UPPPPKPP
Zagain food()	RUKPNPPP
Zair food()	MQNTPPPP
Zair unknown3	ULOPPPPP
Zall a	WPPPPIPP
Zall chatter	UMPPOPPP
Zall energy	OPOPPOLW
Zall food()	POOPRPPP
Zall food2	RMSPNPPP
Zall food3	TLPPPPPP
Zalready food()	PKTPQPPP
Zalso food2	OPVPMPPP
Zaltogether #unit	MPPPPNOV
Zaltogether food()	PVPPKPPP
Zam detail	PPUPKPPP
Zam figure	WLPPOPPP
Zanyway a	WPPPPJPP
Zare food()	WJOPOPPP
Zaround a	IPPPPWPP
Zaround food()	LRTPOPPP
Zas detail()	WLNPOPPP
Zas food2	SOSPLPPP
Zas unknown2	TPLPPPPP
Zat #02	KOPPOXPP
Zat #03	LOPPRTOP
Zat #w1	JPPPPVRP
Zat #w2	KMPPORTR
Zat a	KPPPPXOP
Zat chatter(-	IVSPOPPP
Zat detail	OOVPNPPP
Zat detail(-	MYNONOPP
Zat food(-	RTPOMOPP
Zat measure	LPPPUQOO
Zat unknown2	RPOPPPPP
Zate #02	RPPPPOOP
Zate #exact	UPPPPMMP
Zate a	XPPPPHPP
Zate aunit	USPPPHPP
Zate detail	SLRPOPPP
Zate food()	VKPOQPPP
Zate measure	SRTPQKKO
Zate unknown2	VLPPPPPP
Zbad #w1	SPPPPONP
Zbad #w2	VPPPPLNP
Zbasically food()	LPUPPPPP
Zbc food()	KUPQNPPP
Zbeach food1	KUPPPPPP
Zbeach unknown3	UMOPPPPP
Zbecause food()	GWPSPPPP
Zbefore food()	NTSPLPPP
Zbefore food(-	OWLPOPPP
Zbefore food2	MRPPQPPP
Zbefore unknown3	KSOPSPPP
Zbetween a	IPPPPWPP
Zbetween food()	LLZPNPPP
Zblended food()	MLQPVPPP
Zbone #03	KPPPPUPP
Zbone food()	KTOPRPPP
Zboth #w0	PPPPPNMU
Zboth a	LPPPPVOP
Zbreak food()	TNPPOPPP
Zbreakfast #02	SPPPPONP
Zbreakfast energy	OPPPPLPU
Zbuffet detail	KUPPPPPP
Zby food()	UNNPPPPP
Zby unknown3	WKPPNPPP
Zcafe #exact	PPPPRTJP
Zcafe a	HPPPOYPP
Zcafe food()	NWOPLPPP
Zcame food()	[HNPPPPP
Zcame food3	TNOPPPPP
Zcat food()	TLPPPPPP
Zcombo #unit	POPPTPMP
Zcombo chatter	LTPPPPPP
Zcombo food()	KUPPPPPP
Zcounter food()	VJPPPPPP
Zcourse #02	TPPPPLPP
Zcovered #exact	PPPPPMTP
Zcut chatter	SLNPSPPP
Zday #02	WPPPPIQP
Zday #03	TPPPSLNP
Zday #05	UMPPPOPP
Zday detail	WKNPPPPP
Zday food()	VJRPOPPP
Zday food2	UOKPQPPP
Zday measure	VPOPPLOP
Zday unknown2	UOMPOPPP
Zday unknown3	VMPPNPPP
Zdeal #01	UPPPPKPP
Zdecadent a	JPPPPVPP
Zdinner chatter	TQPPLPPP
Zdinner detail	QMTPNPPP
Zdinner unknown3	UKPPPPPP
Zdipped food()	KRTPPPPP
Zdipping food()	NWKPPPPP
Zdo food2	TLPPPPPP
Zdone food2	UKPPPPPP
Zdone unknown3	TLPPPPPP
Zdont aunit	KPPPPVPP
Zdown #exact	WPPPPLNP
Zdrank a	WPPPPIPP
Zdrink a	KPPPPVPP
Zdrink chatter	KPPPUPPP
Zdrink food()	ONNNWPPP
Zdrink unknown3	PSOPOPPP
Zdunked food()	KSRPQPPP
Zduring food()	OPUPLPPP
Zeach #exact	OPPPPJ[M
Zeach chatter	WKOPOPPP
Zeach food(-	OWLPOPPP
Zeasy food()	PVOPLPPP
Zeaten food()	UOMPPPPP
Zeaten food2	NPMPUPPP
Zeating a	UPPPPKPP
Zeating food()	XJOPPPPP
Zended food()	TLPPPPPP
Zepisode a	VPPPOKPP
Zepisode measure	OPOPPOVM
Zer food()	PMNPUPPP
Zeverything a	KPPPVOPP
Zeverything measure	OUPPPKPP
Zfilled #w0	PPOPRLNV
Zfilled a	JPPPPVPP
Zfilled food2	ITQPRPPP
Zfilm a	UPPPPKPP
Zfilm food()	UKPPPPPP
Zfinally food()	UOPPLPPP
Zfine food()	LUPPOPPP
Zflatmate food()	VJPPPPPP
Zfor #02	UOPPOPMP
Zfor #exact	IPPPPXPP
Zfor #w2	SLPPPPNS
Zfor chatter	SMNOUOPP
Zfor chatter(-	PNSPPPPP
Zfor detail	SMIOZOOO
Zfor detail(-	ROMPSPPP
Zfor energy	NPPPPLRT
Zfor food()	PUNNPOOO
Zfor food(-	RLOPTPPP
Zfor food-)	QONPTOPP
Zfor food--	ONNPVPPP
Zfor food3	IVKOWOOO
Zfor measure	NROPXMNO
Zfor measure(-	NSNPRPPP
Zfor unknown1	POOOUOOO
Zfor unknown2	ULPPPPPP
Zfor unknown3	TLPPPPPP
Zfriend #w0	OPOPOPNU
Zfriend food()	LUOPOPPP
Zfrom #02	KOPPPRTP
Zfrom #exact	TPPPPMOP
Zfrom #w3	LMPPPXPP
Zfrom a	GPPPO[PP
Zfrom detail	YSMPHPPP
Zfrom food()	MPQOTOPP
Zfrom food3	PNRPQPPP
Zfryer chatter	MTPPOPPP
Zfull #0/00	OTSPPMNP
Zfull #w0	RSPPPKPP
Zfull food()	KVOPPPPP
Zgirl food()	VKPPPPPP
Zgo #01	OPPPPULP
Zgo food()	KUOPRPPP
Zgood #02	JPPPPVPP
Zgot a	YPPPPGPP
Zgot chatter	WLOPNPPP
Zgot food()	TNOPPPPP
Zgot food(-	KVPPPPPP
Zgot food2	VKPPPPPP
Zguy food3	KUPPPPPP
Zhad #02	UPPPPOLP
Zhad #unit	ZPPPPKLP
Zhad a	UPPPPKPP
Zhad chatter	^JOPKOPP
Zhad detail	UKRPOOPP
Zhad energy	UPPPPOPL
Zhad food()	RQTOLOOO
Zhad food(-	SMRPNPPP
Zhad food2	WNONPPPP
Zhad food3	XLPPMPPP
Zhad measure	\\OOPLLOP
Zhad seller	[JOPNOPP
Zhad unknown3	VKQPPOPP
Zhearty a	NPPPPRPP
Zhearty food()	PPUPLPPP
Zher #w0	NPPPPVNN
Zher chatter	VJPPPPPP
Zher food()	YJOPOPPP
Zhis #02	LPPPPTPP
Zhis #03	LPPPPTPP
Zhome chatter	VMOPOPPP
Zhonestly a	UPPPPKPP
Zhour figure	NVPPOOPP
Zhouse food()	UMNPPPPP
Zhovi food()	OMTPPPPP
Zhumble aunit	VPPPPJPP
Zhungover a	VPPPPJPP
Zi #01	VPPPPKOP
Zi #w0	NPOPPXNN
Zi #w1	VPPPPLNP
Zi a	]PPPPBQP
Zi asize	VPPPPKPP
Zi aunit	ZPPPPFPP
Zi chatter	]IOOMOOO
Zi food()	VOQNMOPP
Zi food(-	TJPPSPPP
Zi measure	RSOPNLRP
Zi measure()	VPPPPLOP
Zi unknown1	UNPPOPPP
Zi unknown2	VMOPOOPP
Zi unknown3	ZGPOPPPP
Zinside detail(-	NNUPOPPP
Zinside food()	KK\\QOOPP
Zinside food(-	OIYOQPPP
Zinside food-)	PPMPTPPP
Zinto chatter	OPVPLPPP
Zinto food()	JPWPOPPP
Zinto food1	LOWPPPPP
Zis food()	WLMPPPPP
Zis food(-	ZFOPPPPP
Zis food1	VOOPNOPP
Zis food3	VNOPOPPP
Zish #03	UPPPPLPP
Zish #05	KNPPOOSU
Zit #0/00	MPOOOOXO
Zit #w0	LPOPPPUQ
Zit aunit	PPPPPSNP
Zit chatter	YOPOKOOO
Zit detail	QLVPNPPP
Zit food()	KMWPSOOO
Zit food(-	PNWPLPPP
Zits food()	RQQPMPPP
Zjust a	KPPPPUPP
Zjust chatter	WNOONPPP
Zjust food()	SRLQOPPP
Zjust food(-	ULPPPPPP
Zka food(-	PVNPMPPP
Zkind detail(-	TJRPPPPP
Zkind food()	PMXPKPPP
Zkind food3	VOMPNPPP
Zlate food()	MTTPLPPP
Zlater food()	KXMPPPPP
Zlazy a	RPPPPOPP
Zleft a	WPPPPIPP
Zleft energy	WPPPPNPK
Zleft food()	RQSOLPPP
Zleft food(-	KUPPPPPP
Zlike #w2	NMPPPUPP
Zlike aunit	LPPPPVNP
Zlike food()	KZOONPPP
Zlike food1	ULPPPPPP
Zlike measure	VMPPPMPP
Zlong food(-	OLWPNPPP
Zlong food-)	PNMPVPPP
Zlot a	UPPPPIRP
Zlunch #01	QPPPPLTP
Zlunch a	XPPPPHPP
Zlunch chatter	\\GPPOPPP
Zlunch energy	MPPPPNPT
Zlunch food()	OXPPJPPP
Zlunch unknown3	TMOPPPPP
Zlurpak detail	MPVPNPPP
Zmade #w2	OKPPPVPP
Zmade chatter	ONMPWPPP
Zmade unknown3	TMPPOPPP
Zmasti unknown1	LPPPUPPP
Zme detail	WLMPPPPP
Zme food()	VKSPNPPP
Zme food2	WMONOPPP
Zmeal detail	KRMPXPPP
Zmeal food3	NPPPSPPP
Zmicrowave #unit	OOPPPTNP
Zmiddle food()	NKWPPPPP
Zmine food()	VKPPPPPP
Zminute figure	KSPPSPPP
Zmom chatter	LPSPQPPP
Zmore #w1	MOPPORSP
Zmore #w2	SPPPPKUP
Zmore a	KPPPPUPP
Zmore food()	KWOPOPPP
Zmore food(-	NTNPPPPP
Zmorning #01	UPPPPNLP
Zmum aunit	SPPPPMPP
Zmy #01	UPPPPNNP
Zmy #w2	KOPPPSTP
Zmy aunit	ROPPPOQP
Zmy chatter	XOOPLPPP
Zmy detail	RPRPMPPP
Zmy food()	YLOONPPP
Zmy food1	XMPPMOPP
Zmy food2	WNNPOPPP
Zmy measure	LORPQWLP
Zmy unknown1	WOPPLPPP
Zmy unknown3	UOPPMPPP
Znana unknown3	KUPPPPPP
Zneeded food()	UKPPPPPP
Znew chatter	WJPPPPPP
Znew food()	QUNPLPPP
Znext food()	TONPPPPP
Znice food()	TLPPPPPP
Znight food()	YJOPOPPP
Znormal a	LPPPPPTP
Znothing detail	NLWPPPPP
Znothing food()	LRTPNPPP
Znow #w0	MPPPPPUN
Zoff a	LPPPPTPP
Zoff detail	WJPPOPPP
Zoff food()	JUPPQPPP
Zoff food2	TMPPPPPP
Zold chatter	IPWPPPPP
Zonly #02	QPPPPIVP
Zonly food()	NOWONPPP
Zonly food2	MNUPQPPP
Zordered food()	VJPPPPPP
Zother food()	MPJPYPPP
Zour food()	XKOOPPPP
Zout #04	TNPPPNPP
Zout a	MPPPPTPP
Zout detail	UNMPPPPP
Zout food(-	UNNPOPPP
Zoutside food(-	TKRPPPPP
Zoven a	UPPPPKPP
Zoven food()	WPLONPPP
Zover detail	QQRPMPPP
Zover detail(-	NMVPOPPP
Zover food()	NJVOSPPP
Zover food-)	POLPUPPP
Zover unknown3	JRRPRPPP
Zpacked unknown2	JPWPPPPP
Zpalm a	KPPPPVPP
Zpan food1	KTPPRPPP
Zpan measure	MUPPPNPP
Zperiod #02	RPPPPONP
Zplane food()	SNPPPPPP
Zpm #01	UPPPPOLP
Zpm figure	WJPPQOPP
Zpm food()	KVROOPPP
Zpod #w2	YPPPPHPP
Zprasad food()	PQTPLPPP
Zprep chatter	WPPPIPPP
Zprep chatter(-	TLPPPPPP
Zready energy	OPPPPVNM
Zready food()	OLPPUPPP
Zremoved food2	LPWPNPPP
Zremoved unknown2	KPUPPPPP
Zrest #w0	KPPPPPWO
Zrich detail	RMOPSPPP
Zride unknown2	JTPPSPPP
Zroom chatter	JPVPPPPP
Zrun food()	ZGPQOPPP
Zsame #unit	PPPPPVKP
Zsame food-)	PLPPTPPP
Zsat food()	UPMPNPPP
Zsecond a	IPPPPTTP
Zsecond food()	NWNPNPPP
Zshe food()	LTPPPPPP
Zshell detail	KSUPOPPP
Zshell food()	LPVPNPPP
Zshop food()	XOLPNPPP
Zsingle a	FPPPQYPP
Zsingle chatter	LSPPQPPP
Zsize food()	OPUPMPPP
Zsize food3	VQNPKPPP
Zsize measure	KPOPOPXP
Zsized food()	WIPPPPPP
Zsnack a	UPPPPKPP
Zsnack energy	OPPPPLPU
Zsome food()	PUOONOPP
Zsome unknown3	UOOPNPPP
Zsorry #02	WPPPPIPP
Zsorry #exact	WPPPPLMP
Zsorry #w2	UPPPPKPP
Zspread food()	OXJPOPPP
Zstall chatter	UOOPMPPP
Zstall detail	KVOPPPPP
Zstop #02	VPPPPNLP
Zstreet food()	ZOKPLPPP
Zstyle detail	LNLP[PPP
Zstyle food()	PMKPYPPP
Zstyle food-)	VOPPKPPP
Zstyle food2	KQOPWPPP
Zsucculent a	LPPPPTPP
Zthat a	WPPPPJPP
Zthat aunit	VPPPPJPP
Zthem #02	MPPPPOSP
Zthem chatter	VPPPKPPP
Zthi #02	UPPPPKPP
Zthi chatter	WNNPMPPP
Zthing food(-	PLVPOPPP
Zthing measure	KPOPNPXP
Zthough food()	MSRPNPPP
Zthrough detail	UPLPPPPP
Zthrough food()	KQUPOPPP
Ztill a	VPPPPJPP
Ztime #w0	VPPPPLOP
Zto food()	QVLOOPPP
Zto food1	UQOPLPPP
Zto measure	QQRPPNOP
Zto unknown1	YMOOMOOO
Ztoday #02	SPPPPNPP
Ztoday #04	UOPPPMPP
Ztoday #exact	SPPPPMPP
Ztoday chatter	SOSPKPPP
Ztoday food()	RKPSQPPP
Ztogether food()	OJXPOPPP
Ztoo a	KPPPPVOP
Ztoo food()	OWLPOPPP
Ztook food3	VJPPPPPP
Ztop a	SPPPPNPP
Ztop detail	PRLPRPPP
Ztop food()	PRTPLPPP
Ztop food(-	OTOPPPPP
Ztop food2	KRUPOPPP
Ztopped chatter	LTPPQPPP
Ztopping a	VPPPPKPP
Ztopping food()	KTSNPPPP
Ztopping food3	LPUPPPPP
Ztotal #exact	OPPPPLOW
Ztown chatter	HXPPPPPP
Ztrain food()	SLTPMPPP
Ztuesday food()	WIPPPPPP
Ztype detail(-	PPJPVPPP
Ztype food()	MOLPYPPP
Ztype food1	LPOPVPPP
Zugh food()	SJPPSPPP
Zundefined #0,0005	XNOOMOOP
Zundefined #0,02	MIPPP[PP
Zundefined #0.002	WNNOOOOP
Zundefined #0.003	XMOPNOOP
Zundefined #0.004	XMPPMOPP
Zundefined #0.02	TIOOLVSO
Zundefined #0.03	XMOPOOOP
Zundefined #0/00	MKNONVUS
Zundefined #0/000	WPOPNNOP
Zundefined #0/00size	NNPPMTSP
Zundefined #01	LMNNOXTO
Zundefined #01size	NNOONTUO
Zundefined #02	IONNPYRP
Zundefined #02size	NMOONTUO
Zundefined #03	KONNOXSO
Zundefined #03size	PLOPPXOP
Zundefined #exact	OMMNMYTO
Zundefined #unit	MNNNLWWP
Zundefined #w0	PNONNUSO
Zundefined #w0size	PMOOOVQO
Zundefined #w1	ONNOOSUO
Zundefined #w1size	MNNONSWO
Zundefined #w2	LUONOSQO
Zundefined #w5	VOPPPMOP
Zundefined #x1	OOOPNOWP
Zundefined #x2	MOOOMPVR
Zundefined #x3	OOPPNPUP
Zundefined a	HONNOaNO
Zundefined aexact	LLOOO\\OO
Zundefined asize	JMPON\\RO
Zundefined aunit	MLMNM]SP
Zundefined chatter	PVRNTMLM
Zundefined chatter()	LZVNMMNN
Zundefined chatter(-	QZPOPLMN
Zundefined chatter--	PMROXNNO
Zundefined detail	RSVOPLLM
Zundefined detail()	RQVMQMMN
Zundefined detail(-	K^TNPKLM
Zundefined detail--	NNSNZMMN
Zundefined energy	NMOONVUO
Zundefined figure	TRNOPOOO
Zundefined food()	H_YNRKJK
Zundefined food(-	J_VNQKLL
Zundefined food-)	NTRMZLLM
Zundefined food--	NRPN[MMN
Zundefined food1	OURNSMMN
Zundefined food2	OVUNSMLM
Zundefined food3	LWWNRMLM
Zundefined measure	MNPMQWQP
Zundefined measure(-	M[TNNMMN
Zundefined measure-)	KNOOUUOO
Zundefined measure--	NNMO\\ONO
Zundefined milk()	MWNOROOO
Zundefined milk(-	NXMOQOOO
Zundefined milk-)	OOOOVOOO
Zundefined seller	XQPNONNN
Zundefined seller(-	N\\RNLMNN
Zundefined unknown1	TTNNRNMN
Zundefined unknown2	RRRNTNMN
Zundefined unknown3	NWTORMLM
Zunder a	LPPPPTPP
Zunder detail	TNPPOPPP
Zunder food()	OKUPRPPP
Zup chatter	SORPMPPP
Zup detail	ZMMPMPPP
Zup food2	UULPKPPP
Zup measure	MPPPTPPP
Zus #03	TPPPPLPP
Zvery aunit	OPPPOUOP
Zvery food()	MXOPMPPP
Zwait food()	TNMPQPPP
Zwalk a	WPPPPJPP
Zwalk food()	SNPPPPPP
Zwas a	JPPPPWPP
Zwas aunit	WPPPPIPP
Zwas chatter	YOOPKOPP
Zwas food()	RUKPNPPP
Zwas food2	VKPPPPPP
Zwas unknown1	VPPPLPPP
Zwas unknown2	VOOPMPPP
Zwas unknown3	UKPPPPPP
Zway a	KOPPPWPP
Zway food()	LUNPQPPP
Zway food2	MRVPKPPP
Zwe a	WPPPPIPP
Zweighing food()	MTPPPPPP
Zweighing measure	VPPPNPOO
Zweight detail	NOYPKPPP
Zwell a	]PPPPCPP
Zwere #w0	UPPPPNNP
Zwere #w2	OLPPPUPP
Zwere detail()	SMPPPPPP
Zwhich #exact	MPPPPTOP
Zwhich #w1	UPPPPKPP
Zwhich chatter	GOPPZPPP
Zwhich chatter(-	LTPPQPPP
Zwhich detail	JRFOaPOO
Zwhich detail(-	OPLPWPPP
Zwhich food()	JNGOdOOO
Zwhich food(-	OMMPXPPP
Zwhich food--	PMOOWOPO
Zwhich food1	LPNPXOOP
Zwhich food2	JVMOWOOO
Zwhich food3	JTNOWOOO
Zwhich measure	PPOPUPMP
Zwhich unknown1	KPPPVPPP
Zwhile a	LPPPPTPP
Zwhile food()	MSOPQPPP
Zwhile food-)	PLPPUPPP
Zworth energy	OPPPPWPJ
Zwrapped food()	LLWPQPPP
Zxma food()	OULPPPPP
Zyum food()	PUMPNPPP
[0 false #0.003	VOOPMPOP
[0 false #0.004	UPPPMPOP
[0 false #0/00	MOPONOWS
[0 false #0/000	XNOPNOOP
[0 false #01	POPOOLVP
[0 false #01size	NPPPOKXP
[0 false #02size	OPPPNNVP
[0 false #03	SQOORLQP
[0 false #04	TOOOLQSO
[0 false #exact	PNOONIWV
[0 false #unit	PMPOOOQU
[0 false #w0	MNOOPKTY
[0 false #w1	NOOOPKYO
[0 false #w2	QMOOMMWR
[0 false #w3	ROOOONUO
[0 false #w4	TNNNOOVO
[0 false a	POOOPMUP
[0 false asize	SOROOKTP
[0 false aunit	QNOOPLVR
[0 false chatter	TPSPQNMN
[0 false chatter()	ZLQONONO
[0 false detail	QLVRQNMN
[0 false energy	NNOOMJS\\
[0 false figure	\\POOKONO
[0 false food()	SYPPPMKM
[0 false food-)	QSRMUNLN
[0 false food1	ULPOUOMN
[0 false food2	TQOPTNLN
[0 false food3	WONOUNMN
[0 false measure	RMQOPIUR
[0 false measure()	KSROPMRQ
[0 false seller	XOMOQONO
[0 false unknown1	YNPNRNMN
[0 false unknown2	QOUOSOMN
[0 false unknown3	YPQPMNMN
[0 true #01	VOPPOONP
[0 true #02	TOPPPLRP
[0 true #03	\\OPPNKMP
[0 true #04	XOOOPOMO
[0 true #exact	\\PPPOJMO
[0 true #unit	VOSPNHSO
[0 true #w0	VOPOOOIV
[0 true #w1	SPPPONNR
[0 true #w2	UOOPQMNR
[0 true #w3	TOPPLOSP
[0 true aunit	XOOPOKPP
[0 true chatter	]NNNNNNN
[0 true detail	QMVOPOOO
[0 true detail()	KSUPOPOP
[0 true energy	HOPPOHW\\
[0 true figure	WMOPNPPP
[0 true food()	I[ONSNOO
[0 true food-)	NOPOWOOO
[0 true food1	XMMOSOOO
[0 true food3	QPNOUOOO
[0 true measure	XOROPLON
[0 true seller	UPQPMPOO
[0 true unknown1	VOOOPOOO
[0 true unknown2	\\PKOMOOO
[0 true unknown3	XRLONOOO
[1 false #0,02	MIPPP[PP
[1 false #0/00	OMOPN[MO
[1 false #01	NNOOQZKP
[1 false #01size	OOOPOUOP
[1 false #02	MOOOQWOO
[1 false #02size	OOPPPTOP
[1 false #03	IPOOPXQO
[1 false #03size	MNOPOTSP
[1 false #04	KPQORTPO
[1 false #exact	ONNOS[IO
[1 false #unit	MNOOM^MO
[1 false #w0	NQRONXMM
[1 false #w0size	NNPPNXOP
[1 false #w1	OOOOOXOO
[1 false #w1size	ONOPOVPO
[1 false #w2	NPPOPXMO
[1 false #w3	NOOOPXMO
[1 false #w4	NMPPOWPP
[1 false a	TONOOUNO
[1 false aexact	NLPPPWPP
[1 false asize	MMOON\\MO
[1 false aunit	NMNNN\`MN
[1 false chatter	VQPNQMNN
[1 false chatter()	QQTONOOO
[1 false chatter(-	PTROQMNN
[1 false chatter--	QNNOYNOO
[1 false detail	TTONSMNN
[1 false detail()	NURNTMNN
[1 false detail(-	MWROSMMN
[1 false detail--	NRUOOOOO
[1 false energy	SOOOP\\LG
[1 false figure	KSPPTOPP
[1 false food()	OTVNRMMM
[1 false food(-	MXROTMLM
[1 false food-)	NTPOUNNN
[1 false food--	NTQNUNNN
[1 false food1	SSRNPNNN
[1 false food2	SOTNSNNN
[1 false food3	MRYNONNN
[1 false measure	MQQNN[MN
[1 false measure()	LQOONWQN
[1 false measure(-	MSTOSNNO
[1 false measure--	NNOOYOOO
[1 false milk()	MWNOQOOO
[1 false milk-)	OOOPUPOP
[1 false seller(-	MWROMOOO
[1 false unknown1	ZOONNNNN
[1 false unknown2	XNONQNNN
[1 false unknown3	LQUPSNNO
[1 true #0/00	TNOPONPR
[1 true #00	WLPPOOPP
[1 true #01	TOOPNJVO
[1 true #02	XNOPPISO
[1 true #03	XMPPOJSP
[1 true #04	TOQPQLPO
[1 true #05	XIOOQLTO
[1 true #exact	VOOOME\\O
[1 true #unit	SMNOOH^N
[1 true #w0	UNNOPJVO
[1 true #w1	\\OOOOJNP
[1 true #w2	SQOOPKSO
[1 true #w3	SPPPQNNP
[1 true #w4	XKPPPNPP
[1 true a	WOPPPKPP
[1 true asize	SOPPPMQP
[1 true aunit	VOOOOJTP
[1 true chatter	\\MNNQNNN
[1 true chatter(-	MTSOPOOO
[1 true detail	UORPNNOO
[1 true detail()	WNOOPOOO
[1 true detail(-	NTSNRNOO
[1 true detail--	NSMOVOOO
[1 true energy	VNOPPLVK
[1 true figure	YIPPQOPP
[1 true food()	RWRMQMNN
[1 true food(-	MYQNPNNO
[1 true food-)	QNSNVNNN
[1 true food--	QKPOYOOO
[1 true food1	WKPOSNOO
[1 true food2	UMPNTNOO
[1 true food3	TPQOPNOO
[1 true measure	TOPORMQN
[1 true measure()	UQOOQMNO
[1 true measure(-	LVROOOOO
[1 true unknown1	XNPOONOO
[1 true unknown2	[MPONNOO
[1 true unknown3	WNPNPNOO
[2 false #0/00	MOPPRSOP
[2 false #01	NOPPSULP
[2 false #02	KROPNUQO
[2 false #03	LPOOOVQO
[2 false #04	OQPPSOOP
[2 false #exact	NOPPS[GO
[2 false #unit	PSNOOVKO
[2 false #w0	KOOPN[QN
[2 false #w1	VPPPORKP
[2 false #w2	LROPPRQP
[2 false a	POOPPTOP
[2 false aunit	QOOOOTOO
[2 false chatter(-	KYPOQNOO
[2 false detail	VPOOOOOO
[2 false detail()	RNSOQOOO
[2 false detail(-	PPXNONOO
[2 false detail--	ONROTOOO
[2 false energy	OPRPRTJO
[2 false figure	KUPPQPPP
[2 false food()	LN\\NQNNN
[2 false food(-	PSYNKNOO
[2 false food-)	OPIP[OOO
[2 false food2	PPVOONOO
[2 false food3	MSSOPOOO
[2 false measure	QQMOQTON
[2 false measure()	SMOPNVNO
[2 false measure(-	QQVOLOOO
[2 false measure-)	MNOPSTPP
[2 false seller	NTOPQNPP
[2 false unknown3	OSSONOOO
[2 true #01size	POPPNVNP
[2 true #exact	NNOONSWN
[2 true #unit	NPOOORTO
[2 true #w0	RNOPOQSN
[2 true #w1	NOOOPWNO
[2 true #w2	ROOOPXKO
[2 true #w2size	NOPPPUOP
[2 true #w3	JNPPQTSP
[2 true a	UOPPONOP
[2 true aunit	POOONZLO
[2 true chatter	XOPONNOO
[2 true chatter(-	VTOOLOOO
[2 true detail	UROOMOOO
[2 true detail()	UNQONOPO
[2 true detail(-	RTPONNOO
[2 true energy	OPOOPPWK
[2 true figure	TNPPPOPP
[2 true food()	SOUNPNOO
[2 true food(-	RTRNONNO
[2 true food-)	SLROUOOO
[2 true food--	TNMOSOOO
[2 true food1	XKQOOOOO
[2 true food2	ZMPOMNOO
[2 true food3	VPOOOOOO
[2 true seller	WKOPPOPP
[2 true seller(-	MWOPNOPP
[2 true unknown1	VMOPOOPP
[2 true unknown2	YMNOQNOO
[2 true unknown3	UMNOROOO
[3 false #01	OPPPPYHP
[3 false #02	LRPPNYKP
[3 false #exact	PPPPP[FP
[3 false #w0	OOPPPTMQ
[3 false a	HPPPRVPP
[3 false chatter(-	MWPOPNOO
[3 false detail	OTQPOOPP
[3 false food()	LPWOQOOO
[3 false food(-	MVWOLOOO
[3 false food-)	THHO^OOO
[3 false food--	OMMOYPOO
[3 false food1	HTWPNPPP
[3 false food2	PUOPMOPP
[3 false food3	KOSOUOOO
[3 false measure	NQOPTUKO
[3 false seller	KVSPMOPP
[3 false unknown2	UNOPNPPP
[3 false unknown3	MXMOPOOP
[3 true #02	LQPPOUOP
[3 true #03	ONPPPSPP
[3 true #exact	MOOOMUUN
[3 true #w0	MOOPOUTN
[3 true #w2	LLPPO[NO
[3 true a	MPPPQSPP
[3 true aunit	MOPPOWNO
[3 true chatter	YMOONOPO
[3 true detail	TMNPROPP
[3 true detail(-	N[QOJOOO
[3 true detail--	PONPTPPP
[3 true energy	PPPPOYNK
[3 true food()	RTTOIOOO
[3 true food(-	RXROINOO
[3 true food-)	OGMR^OOO
[3 true food--	PLNOXOOO
[3 true measure()	NVPPQLOP
[3 true seller	VHRPPPPP
[3 true seller(-	OSPOOOOO
[3 true unknown2	\\JMPPOPP
\\#01   kimbap	SOOPPPPP
\\#01  ^ mochi	PLTPPPPP
\\#01  and egg	RKSPPPPP
\\#01  comma milk	PMSPPPPP
\\#02   bacon	TMOPPPPP
\\#02   durian	WIPPPPPP
\\#02   egg	OMUPPPPP
\\#02  ^ rotli	PSMPPPPP
\\#exact   baklava	UKPPPPPP
\\#exact   bowl	PSNPPPPP
\\#exact   butter	RJTPPPPP
\\#exact   cheese	PSNPPPPP
\\#exact   chia	PLTPPPPP
\\#exact   chip	RLRPPPPP
\\#exact   honey	PKUPPPPP
\\#exact   lentil	PMSPPPPP
\\#exact   milk	PMTPPPPP
\\#exact   pudding	VJOPPPPP
\\#exact   raisin	PIWPPPPP
\\#exact   roll	NTOPPPPP
\\#exact   sauce	PVKPPPPP
\\#exact   seed	OKWPPPPP
\\#exact   tortilla	PSMPPPPP
\\#exact   yogurt	PLVPPPPP
\\#exact  ^ arugula	PLTPPPPP
\\#exact  ^ port	TLPPPPPP
\\#exact  ^ soy	PNRPPPPP
\\#exact  ^ sugar	TMOPPPPP
\\#exact  ^ water	PORPPPPP
\\#exact  ^ yogurt	PNRPPPPP
\\#exact  and butter	PMSPPPPP
\\#exact  and tea	PTLPPPPP
\\#exact  comma butter	PSMPPPPP
\\#exact  comma water	PVLPPNPP
\\#exact comma  10	PMSPPPPP
\\#exact comma  100	PLTPPPPP
\\#unit   1	NTOPPPPP
\\#unit   milk	PMTPPPPP
\\#unit   sauce	PMTPPPPP
\\#unit  ^ chocolate	PTMPPPPP
\\#unit  ^ cucumber	PLTPPPPP
\\#unit  ^ ranch	PKUPPPPP
\\#unit  ^ vinaigrette	PLUPPPPP
\\#unit  and coffee	PLTPPPPP
\\#unit  and milk	PLTPPPPP
\\#unit  and water	PLTPPPPP
\\#unit  comma tomato	PTLPPPPP
\\#w0   kimbap	ULPPPPPP
\\#w0   sandwich	PLUPPPPP
\\#w0   tea	NNVPNPPP
\\#w0  ^ lemonade	NNUOOPPP
\\#w0  ^ noodle	UOMOPPPP
\\#w0  ^ rice	QPLOTPPP
\\#w0  with sourdough	PMSPPPPP
\\^   1	LTPPPPPP
\\^   2	NRPPPPPP
\\^   after	KUPPPPPP
\\^   arrived	VJPPPPPP
\\^   at	KUPPPPPP
\\^   beer	UKPPPPPP
\\^   before	LTPPPPPP
\\^   bowl	IXPPPPPP
\\^   box	SMPPPPPP
\\^   break	SMPPPPPP
\\^   breakfast	VJPPPPPP
\\^   bulked	LTPPPPPP
\\^   cake	KUPPPPPP
\\^   chewed	SMPPPPPP
\\^   chicken	KVPPPPPP
\\^   consult	TLPPPPPP
\\^   cream	LTPPPPPP
\\^   day	TLPPPPPP
\\^   doughnut	OQPPPPPP
\\^   filled	JVPPPPPP
\\^   fog	UKPPPPPP
\\^   folded	LTPPPPPP
\\^   for	E[PPPPPP
\\^   i	KUPPPPPP
\\^   infused	LTPPPPPP
\\^   is	TLPPPPPP
\\^   latte	MVPPPOPP
\\^   lunch	TLPPPPPP
\\^   milk	LVPPPPPP
\\^   nail	WIPPPPPP
\\^   needed	UKPPPPPP
\\^   night	UKPPPPPP
\\^   plan	UKPPPPPP
\\^   point	SMPPPPPP
\\^   posture	UKPPPPPP
\\^   pox	UKPPPPPP
\\^   problem	UKPPPPPP
\\^   rice	LXPPPNPP
\\^   roll	KWPPPOPP
\\^   run	VJPPPPPP
\\^   salad	KUPPPPPP
\\^   sandwich	IYPPOPPP
\\^   scone	OQPPPPPP
\\^   set	JVPPPPPP
\\^   shake	LUPPPPPP
\\^   smoothy	LTPPPPPP
\\^   soup	LQPPPTPP
\\^   stuck	UKPPPPPP
\\^   sugar	SMPPPPPP
\\^   sushi	XHPPPPPP
\\^   to	KUPPPPPP
\\^   toast	KVPPPPPP
\\^   tuna	LTPPPPPP
\\^   tutorial	TLPPPPPP
\\^   vista	UKPPPPPP
\\^   which	KUPPPPPP
\\^   while	KUPPPPPP
\\^   wrap	JWPPPPPP
\\^   x	JVPPPPPP
\\^   \u540e	TLPPPPPP
\\^  and i	UKPPPPPP
\\^  and jerry	WIPPPPPP
\\^  with cake	VJPPPPPP
\\^  with face	TLPPPPPP
\\^  with milk	KUPPPPPP
\\^  with springwater	PJVPPPPP
\\^  with top	SMPPPPPP
\\a   bar	MTOPPPPP
\\a   base	KOVPPPPP
\\a   bowl	RKSPPPPP
\\a   bun	MLYPNPPP
\\a   cheese	UKPPPPPP
\\a   kimbap	SMPPPPPP
\\a   latte	OUOPNPPP
\\a   shell	LNVPPPPP
\\a   tortilla	PLUPPPPP
\\a  ^ bun	OLVPOPPP
\\a  ^ egg	OMSPPPPP
\\a  ^ roll	MMVPPPPP
\\a  and milk	PMSPPPPP
\\a  and water	PMSPPPPP
\\a  comma no	TLPPPPPP
\\a  with bun	PLTPPPPP
\\alcohol()   1	PLQPTPPP
\\alcohol()   cod	POLPUPPP
\\alcohol()   vermouth	POTPMPPP
\\alcohol()   wine	POTPMPPP
\\alcohol()  with soda	PPUPKPPP
\\alcohol() with  juice	PMWPMPPP
\\alcohol() with and cracker	OUNPOPPP
\\alcohol-)   seltzer	PMLPVPPP
\\alcohol-)  ^ water	PPLPTPPP
\\alcohol-) and  coke	PMPPSPPP
\\aunit   soup	OROPPPPP
\\aunit   syrup	OWKPPPPP
\\bean()   bowl	PKPPVPPP
\\bean()   oatmeal	PUPPKPPP
\\bean()   rice	PHQPWPPP
\\bean()   tahini	PVOPLPPP
\\bean(-  ^ sambal	PVPPJPPP
\\bean-)   rice	PULPOPPP
\\bread()   2	PHPPXPPP
\\bread()   coffee	PUOPLPPP
\\bread()   mayonnaise	PMTPOPPP
\\bread()   milk	PTPPLPPP
\\bread()   tea	PTOPLPPP
\\bread() with  butter	PTMPOPPP
\\bread() with and bacon	PLTPPPPP
\\bread() with and tomato	OMVPOPPP
\\bread(-  ^ butter	PVPPJPPP
\\bread-) with  butter	PRNPPPPP
\\bread-) with  cheese	PROPPPPP
\\bread--   butter	POTPMPPP
\\cafe()  ^ cocoa	PPMPTPPP
\\cafe()  ^ tea	PMPPTPPP
\\cafe-)   flavored	PMWPMPPP
\\cafe-)  ^ banana	PUOPLPPP
\\cafe-) with ^ soy	PMTPOPPP
\\cereal()   banana	PSSPJPPP
\\cereal()   berry	PWNPKPPP
\\cereal() with  milk	PUJPQPPP
\\cereal(- with ^ water	PPWPJPPP
\\cereal-) with  milk	PULPPPPP
\\chatter   30	OVMPOPPP
\\chatter   bun	TLTPMPPP
\\chatter   curry	LTPPPPPP
\\chatter   mushroom	OMTPPPPP
\\chatter   noodle	RQLPRPPP
\\chatter   oil	UOIPSPPP
\\chatter   packet	KRSPPPPP
\\chatter   pie	KSRPPPPP
\\chatter   pizza	VKRPMPPP
\\chatter   risotto	NVNPOPPP
\\chatter  ^ bacon	TMMQPPPP
\\chatter  ^ banana	ULOPPPPP
\\chatter  ^ beef	TPLPPPPP
\\chatter  ^ butter	SLOOSPPP
\\chatter  ^ cheese	OOKSUPPP
\\chatter  ^ coffee	JWPPPPPP
\\chatter  ^ juice	ULPOPPPP
\\chatter  ^ milk	ONVOMPPP
\\chatter  ^ noodle	VPNMPPPP
\\chatter  ^ pastry	KOVPOPPP
\\chatter  ^ vegetable	SOLPQPPP
\\chatter  and broccoli	KWOPPPPP
\\chatter  and egg	SMQOPPPP
\\chatter  and pork	OMTPPPPP
\\chatter  comma 2	LTPPPPPP
\\chatter  stop no	ULPOPPPP
\\chatter  with bean	LWPOPPPP
\\chatter  with it	LSOSPPPP
\\chatter  with rice	KSRPPPPP
\\chatter with  egg	PWJPPPPP
\\chatter with  rice	PMTPPPPP
\\chatter with  soup	PUKPPPPP
\\chatter with and i	LVNPPPPP
\\cheese()   baguette	PLNPUPPP
\\cheese()   balsamic	PUOPLPPP
\\cheese()   focaccia	PTPPMPPP
\\cheese()   salad	PJPPVPPP
\\cheese()  ^ salad	PJPPVPPP
\\cheese()  ^ tea	PUPPKPPP
\\cheese() and  baguette	PMPPSPPP
\\cheese() and  wrap	PNPPRPPP
\\cheese() comma  salad	PUKPPPPP
\\cheese-)   cheese	PLSPQPPP
\\cured()   bagel	PLOPUPPP
\\cured()   tomato	PKQPTPPP
\\cured() and  roll	PKPPUPPP
\\detail   20	PTPPLPPP
\\detail   bean	PMOPTPPP
\\detail   bread	NOPPTPPP
\\detail   butter	PTMPOPPP
\\detail   cherry	LUPPPPPP
\\detail   coffee	PMPPSPPP
\\detail   cream	OVPOMPPP
\\detail   dressing	PPLPTPPP
\\detail   for	UKPPPPPP
\\detail   potato	PNOPTPPP
\\detail   ranch	PUOPLPPP
\\detail   rice	NLNPXPPP
\\detail   vegetable	PMPPUPPP
\\detail   yogurt	OOOPSPPP
\\detail  ^ banana	POOPQPPP
\\detail  ^ bread	TOPPMPPP
\\detail  ^ pav	OUNPNPPP
\\detail stop ^ milk	PKPPUPPP
\\detail with  milk	OMRPTPPP
\\detail with ^ butter	OSMPQPPP
\\detail with ^ oil	POMPUPPP
\\detail with and margarine	PLPPUPPP
\\dish()   chutney	PUOPLPPP
\\dish()   coffee	PSOPNPPP
\\dish()   had	PNUPNPPP
\\dish()   half	PLTPPPPP
\\dish()   kimchi	PWKPNPPP
\\dish()   one	PKOPVPPP
\\dish()   onion	PPTPLPPP
\\dish()   parmesan	PVKPOPPP
\\dish()   potato	PRSPKPPP
\\dish()   rice	QXQPGPPP
\\dish()   roti	PUMPMPPP
\\dish()   soup	PYKPMPPP
\\dish()   \u5269	VLOPNPPP
\\dish()  ^ salad	PVPPJPPP
\\dish() and  soup	PVPPKPPP
\\dish() comma and pork	PNMPUPPP
\\dish() with  dal	PLTPPPPP
\\dish() with ^ custard	OLUPPPPP
\\dish() with and extra	ONVPNPPP
\\dish() with and pepper	PNTPNPPP
\\dish() with comma cheese	PPKPUPPP
\\dish(-   bhaji	PVPPJPPP
\\dish(-   broccoli	PUPPKPPP
\\dish(-   curry	PTPPLPPP
\\dish(-   vegetable	PSRPKPPP
\\dish(-  ^ omelette	PVPPJPPP
\\dish(-  ^ rice	PSSPKPPP
\\dish(- and with gravy	PVPPJPPP
\\dish(- with  pork	PONPTPPP
\\dish-)   at	OSSPKPPP
\\dish-)   bagel	PKOPVPPP
\\dish-)   bowl	PMOPUPPP
\\dish-)   box	PLOPUPPP
\\dish-)   char	TNOPNPPP
\\dish-)   half	PLUPNPPP
\\dish-)   mayonnaise	SKRPPPPP
\\dish-)   milk	PULPOPPP
\\dish-)   pork	OKXPNPPP
\\dish-)   raita	PTMPOPPP
\\dish-)   salad	PRMPQPPP
\\dish-)   sauce	PNUPMPPP
\\dish-)   thoran	PULPOPPP
\\dish-)   trimming	PPMPTPPP
\\dish-)  ^ chip	PJPPVPPP
\\dish-)  ^ croissant	PLNPVPPP
\\dish-)  ^ ginger	PVMPMPPP
\\dish-)  with rice	POTPMPPP
\\dish-) and  rice	PTPPLPPP
\\dish-) and  wrap	PMPPSPPP
\\dish-) comma  curry	PMSPPPPP
\\dish-) comma  rice	PHXPPPPP
\\dish-) comma  was	VLOPPPPP
\\dish-) comma and pork	PPLPTPPP
\\dish-) stop  her	VMOPOPPP
\\dish-) with  bean	PMUPOPPP
\\dish-) with  butter	PJVPPPPP
\\dish-) with  carrot	PMSPPPPP
\\dish-) with  chicken	PLUPPPPP
\\dish-) with  dip	PUMPOPPP
\\dish-) with  meat	PRLPRPPP
\\dish-) with  poh	PLTPPPPP
\\dish-) with  soup	PULPOPPP
\\dish-) with  sugar	PTLPPPPP
\\dish-) with  vegetable	PTLPPPPP
\\dish-) with and carrot	PKUPPPPP
\\dish-) with and cilantro	PLTPPPPP
\\dish-) with and corn	PLTPPPPP
\\dish-) with and sauce	PLSPQPPP
\\dish-) with and side	PKUPPPPP
\\dish-) with and tomato	PJWPOPPP
\\dish--  ^ dry	PPSPNPPP
\\dish-- with  wing	PVNPLPPP
\\dish-- with and tea	PTOPMPPP
\\drink()   lime	PMOPSPPP
\\drink()   soda	PPJPVPPP
\\drink-)   tea	PNPPSPPP
\\drink-)  ^ sweet	OPUPMPPP
\\egg()   rice	PWMPMPPP
\\egg()   sauce	PSQPMPPP
\\egg() and  bun	PKPPUPPP
\\egg-)   congee	PLOPUPPP
\\egg-) with  mayonnaise	PPMPSPPP
\\fat()  ^ marmite	PTPPLPPP
\\fish()   corn	PTNPNPPP
\\fish()   mayonnaise	PUNPMPPP
\\fish()   roll	PKPPUPPP
\\fish()   salad	PNOPSPPP
\\fish()   tomato	PVNPLPPP
\\fish() and  bagel	PMPPSPPP
\\fish() with  sauce	ONNPUPPP
\\fish-)   rice	PROPOPPP
\\fish-) and  sandwich	PNPPSPPP
\\fish-) comma ^ papadum	PJVPPPPP
\\food1   onion	PPKPUPPP
\\food2   bread	PUOPNPPP
\\food2   yogurt	PSQPLPPP
\\food2  ^ milk	PPMPSPPP
\\food2  ^ rice	POSPNPPP
\\food2  ^ vegetable	OOTPMPPP
\\food3   bar	PNMPUPPP
\\food3   bean	PVOPKPPP
\\food3 with  milk	PUKPPPPP
\\fruit()   chocolate	PUPPKPPP
\\fruit()   custard	PMOPUPPP
\\fruit()   oatmeal	PKPPUPPP
\\fruit()   one	PPNPSPPP
\\fruit()   refresher	PLNPVPPP
\\fruit()   salad	PINPYPPP
\\fruit()   seed	PVLPNPPP
\\fruit()   smoothy	PJMPYPPP
\\fruit()   soda	PLQPSPPP
\\fruit()   tea	PJPPWPPP
\\fruit()   yakult	PUMPNPPP
\\fruit()  ^ almond	PVPPKPPP
\\fruit()  ^ banana	PMNPUPPP
\\fruit()  ^ jam	PMLPWPPP
\\fruit()  ^ mango	PNMPUPPP
\\fruit()  ^ plum	PRRPLPPP
\\fruit()  ^ salsa	PLOPUPPP
\\fruit()  ^ sambar	PMPPTPPP
\\fruit()  ^ soda	PNMPVPPP
\\fruit()  ^ tea	OLPPUPPP
\\fruit-)  ^ durian	PMOPTPPP
\\grain()   cucumber	PSMPPPPP
\\grain()   egg	PUOPLPPP
\\grain()   sauce	PTKPQPPP
\\grain()   soup	PUPPLPPP
\\grain()  ^ milk	PNMPTPPP
\\grain()  comma vegetable	POLPVPPP
\\grain() and  salad	PVPPKPPP
\\grain() with  sauce	PQMPSPPP
\\grain() with ^ raisin	PLOPUPPP
\\grain-) and  soup	PWLPMPPP
\\grain-) with  sauce	PLMPXPPP
\\measure   chip	SQSPJPPP
\\measure  ^ bowl	OOOPNOQU
\\measure  ^ egg	PRKPSPPP
\\measure with ^ cheese	PLUPPPPP
\\meat()   onion	PQQPNPPP
\\meat()   passata	PSPPMPPP
\\meat()   pasta	PNMPUPPP
\\meat()   potato	PUOPLPPP
\\meat()   salad	ONNPUPPP
\\meat()   soup	PJPPVPPP
\\meat()   spinach	PUPPKPPP
\\meat()   wrap	PMNPUPPP
\\meat() and  panini	PNPPRPPP
\\meat() and  roll	PMPPTPPP
\\meat() and ^ rice	PJPPVPPP
\\meat() and with sauce	PLRPSPPP
\\meat() with comma 120	PMPPSPPP
\\meat(-   cheese	VOPPLPPP
\\meat-)   green	PUMPMPPP
\\meat-)   potato	PUOPLPPP
\\meat-) with  rice	PTMPOPPP
\\milk(-   honey	PUPPKPPP
\\milk-) and  syrup	PVJPPPPP
\\nut()   coffee	PLOPUPPP
\\nut()   milk	PKOPVPPP
\\nut()   rice	PMNPUPPP
\\nut()   salad	PKPPVPPP
\\nut()   sauce	OLOPWPPP
\\nut()   tea	PVPPKPPP
\\nut()  ^ broth	PPMPSPPP
\\nut()  ^ cream	PPNPRPPP
\\nut()  ^ gravy	PPMPSPPP
\\nut() comma  roasted	PLUPPPPP
\\nut-)   latte	PMOPTPPP
\\nut-)   toast	PKMPYPPP
\\potato()   bean	PTNPMPPP
\\potato-)   salad	PTNPNPPP
\\potato-) with ^ egg	POUPLPPP
\\potato-) with with dressing	PPJPVPPP
\\sandwich()   lemonade	PTPPLPPP
\\sandwich() with  bean	PKUPPPPP
\\sandwich() with  bread	PPKPUPPP
\\sandwich(- with with onion	PPVPJPPP
\\sandwich-)   bun	PMPPSPPP
\\sandwich-)   tea	PTPPLPPP
\\sandwich-) colon  bean	TPLPPPPP
\\sandwich-) comma  cheese	PMMPVPPP
\\sandwich-) with  chip	PVKPPPPP
\\sandwich-) with  onion	PJVPPPPP
\\sandwich-) with  sauce	PNSPOPPP
\\sandwich-) with ^ multigrain	POSPOPPP
\\sauce()   broccoli	PPMPSPPP
\\sauce()   coffee	PTPPLPPP
\\sauce()   latte	PNPPRPPP
\\sauce()   milk	PMWPMPPP
\\sauce()   onion	PQKPTPPP
\\sauce()   salad	PWPPJPPP
\\sauce()   thin	PWPPJPPP
\\sauce()  ^ rioja	PMNPVPPP
\\sauce() with  rice	PULPPPPP
\\sauce(-  and onion	PSSPJPPP
\\sauce-)   fried	PPKPUPPP
\\sauce-)   tea	PLRPRPPP
\\sauce-) and ^ onion	PLMPVPPP
\\shake()   butter	PRSPKPPP
\\shake-)  ^ banana	PVKPPPPP
\\snack()   bar	PNLPUPPP
\\snack()   coke	PUPPLPPP
\\snack()   flavored	PMZPJPPP
\\snack(-  ^ salad	PPUPKPPP
\\snack-)   cream	PKNPWPPP
\\snack-)   tea	PRPPNPPP
\\snack-) comma  flavored	PMMPVPPP
\\soup()   no	SPPSKPPP
\\soup()   noodle	PNVPLPPP
\\soup()   \uc548	TPOPMPPP
\\soup-)   bisque	PMNPVPPP
\\soup-)   kimchi	PTMPPPPP
\\soup-)   level	NOVPMPPP
\\soup-)   potato	PKTPPPPP
\\soup-)   tea	PTLPOPPP
\\soup-)  ^ ayam	POLPVPPP
\\soup-) with  cracker	PSMPPPPP
\\soup-) with  impit	PKUPPPPP
\\soup-) with ^ ajitama	PLTPPPPP
\\soup--  with egg	PPUPKPPP
\\spice()   rice	POKPUPPP
\\spice()   tea	PJOPVPPP
\\spice()  ^ mayonnaise	PPKPUPPP
\\sugar()   salmon	PMOPTPPP
\\sugar()  ^ yoajung	TOPPMPPP
\\sugar-)   poptart	PMOPTPPP
\\sugar-)   tea	PJPPVPPP
\\sweet()   1	PMTPOPPP
\\sweet()   after	ONMPVPPP
\\sweet()   bar	PMJPYPPP
\\sweet()   brew	POLPUPPP
\\sweet()   butter	POKPVPPP
\\sweet()   cake	PLPPTPPP
\\sweet()   chocolate	PNVPKPPP
\\sweet()   cracker	POVPKPPP
\\sweet()   \u5473	POUPKPPP
\\sweet()  ^ milk	PVPPJPPP
\\sweet()  ^ watermelon	PMTPOPPP
\\sweet() and  sauce	PVOPKPPP
\\sweet() and ^ salt	PPMPSPPP
\\sweet() comma with icing	PPKPUPPP
\\sweet() with  filling	ONTPOPPP
\\sweet() with  icing	PNLPVPPP
\\sweet() with  milk	PKVPPPPP
\\sweet() with  tea	PWKPOPPP
\\sweet() with and strawberry	PULPPPPP
\\sweet(-  ^ tea	PWPPJPPP
\\sweet-)   banana	PUOPLPPP
\\sweet-)   bar	POMPUPPP
\\sweet-)   cheesecake	PNOPSPPP
\\sweet-)   chocolate	POKPUPPP
\\sweet-)   cooky	PMOPUPPP
\\sweet-)   cup	PMVPMPPP
\\sweet-)   jelly	PNNPTPPP
\\sweet-)   milk	PUPPLPPP
\\sweet-)   sugar	PMTPOPPP
\\sweet-)  ^ almond	PPUPKPPP
\\sweet-)  ^ banana	PKVPOPPP
\\sweet-)  ^ creamer	PMPPTPPP
\\sweet-) comma  ball	PMSPOPPP
\\sweet-) with  icecream	PULPPPPP
\\sweet--   bean	PPUPKPPP
\\unknown1   cheese	PPKUPPPP
\\unknown1   cream	NNOWOPPP
\\unknown1   for	VMPMPPPP
\\unknown1   sauce	ONNVOPPP
\\unknown1  ^ fry	LPPTPPPP
\\unknown2   bread	ULQPOPPP
\\unknown2  ^ water	SPLOSPPP
\\unknown3   flavored	POVPKPPP
\\unknown3   rice	PQKPUPPP
\\unknown3   roll	TPLPPPPP
\\unknown3   soup	PMTPOPPP
\\unknown3  ^ coffee	PMPPSPPP
\\unknown3  ^ milk	MUOPPPPP
\\unknown3  ^ rice	MTOTNPPP
\\vegetable()   1	PUPPLPPP
\\vegetable()   butter	PSPPMPPP
\\vegetable()   dal	PSPPLPPP
\\vegetable()   dressing	PNYPIPPP
\\vegetable()   feta	PNUPMPPP
\\vegetable()   gnocchi	PLPPUPPP
\\vegetable()   juice	PHNPZPPP
\\vegetable()   pasta	PMLPWPPP
\\vegetable()   salad	PJMPYPPP
\\vegetable()   sandwich	PNOPSPPP
\\vegetable()  ^ mayonnaise	PPUPKPPP
\\vegetable()  ^ noodle	POUPKPPP
\\vegetable()  ^ pasta	PKPPVPPP
\\vegetable()  ^ rice	PSSPKPPP
\\vegetable()  ^ salad	PJOPXPPP
\\vegetable()  ^ slaw	PNMPUPPP
\\vegetable()  ^ tagliatelle	PKPPUPPP
\\vegetable()  ^ tomato	PURPJPPP
\\vegetable() and  sandwich	PLPPTPPP
\\vegetable() and  soup	PLPPUPPP
\\vegetable() colon and green	PPMPUPPP
\\vegetable() comma  sauce	PJPPWPPP
\\vegetable() comma and onion	POJPXPPP
\\vegetable() comma with side	PTLPPPPP
\\vegetable() stop  sauce	PKPPVPPP
\\vegetable() with  dressing	PMKPXPPP
\\vegetable() with  mayonnaise	PPSPMPPP
\\vegetable() with  sauce	PVMPNPPP
\\vegetable() with comma tomato	PPJPVPPP
\\vegetable-)   arugula	PTPPLPPP
\\vegetable-)   bowl	PLOPTPPP
\\vegetable-)   potato	PVOPLPPP
\\vegetable-)   rice	P[KPJPPP
\\vegetable-)   salad	PUPPKPPP
\\vegetable-)   tea	PTNPNPPP
\\vegetable-)   tofu	PUOPLPPP
\\vegetable-) and  soup	PJPPWPPP
\\vegetable-) with  sauce	PUMPNPPP
\\vegetable-) with ^ ranch	PTOPNPPP
\\vegetable-) with ^ vinaigrette	PULPOPPP
\\yogurt()   almond	PRPPNPPP
\\yogurt()   creamer	PNNPTPPP
\\yogurt()   yogurt	PINPXPPP
\\yogurt() with and chia	PSMPPPPP
\\yogurt-)  ^ strawberry	PJVPOPPP
]#01   kimbap	SOOPPPPP
]#01  ^ mochi	PLTPPPPP
]#01  and egg	RKSPPPPP
]#01  comma milk	PMSPPPPP
]#02   bacon	TMOPPPPP
]#02   durian	WIPPPPPP
]#02   egg	OMUPPPPP
]#02  ^ rotli	PSMPPPPP
]#exact   baklava	UKPPPPPP
]#exact   bowl	PSNPPPPP
]#exact   butter	RJTPPPPP
]#exact   cheese	PSNPPPPP
]#exact   chia	PLTPPPPP
]#exact   chip	RLRPPPPP
]#exact   honey	PKUPPPPP
]#exact   lentil	PMSPPPPP
]#exact   milk	PMTPPPPP
]#exact   pudding	VJOPPPPP
]#exact   raisin	PIWPPPPP
]#exact   roll	NTOPPPPP
]#exact   sauce	PVKPPPPP
]#exact   seed	OKWPPPPP
]#exact   tortilla	PSMPPPPP
]#exact   yogurt	PLVPPPPP
]#exact  ^ arugula	PLTPPPPP
]#exact  ^ port	TLPPPPPP
]#exact  ^ soy	PNRPPPPP
]#exact  ^ sugar	TMOPPPPP
]#exact  ^ water	PORPPPPP
]#exact  ^ yogurt	PNRPPPPP
]#exact  and butter	PMSPPPPP
]#exact  and tea	PTLPPPPP
]#exact  comma butter	PSMPPPPP
]#exact  comma water	PVLPPNPP
]#exact comma  10	PMSPPPPP
]#exact comma  100	PLTPPPPP
]#unit   1	NTOPPPPP
]#unit   milk	PMTPPPPP
]#unit   sauce	PMTPPPPP
]#unit  ^ chocolate	PTMPPPPP
]#unit  ^ cucumber	PLTPPPPP
]#unit  ^ ranch	PKUPPPPP
]#unit  ^ vinaigrette	PLUPPPPP
]#unit  and coffee	PLTPPPPP
]#unit  and milk	PLTPPPPP
]#unit  and water	PLTPPPPP
]#unit  comma tomato	PTLPPPPP
]#w0   kimbap	ULPPPPPP
]#w0   sandwich	PLUPPPPP
]#w0   tea	NNVPNPPP
]#w0  ^ lemonade	NNUOOPPP
]#w0  ^ noodle	UOMOPPPP
]#w0  ^ rice	QPLOTPPP
]#w0  with sourdough	PMSPPPPP
]^   1	LTPPPPPP
]^   2	NRPPPPPP
]^   after	KUPPPPPP
]^   arrived	VJPPPPPP
]^   at	KUPPPPPP
]^   beer	UKPPPPPP
]^   before	LTPPPPPP
]^   bowl	IXPPPPPP
]^   box	SMPPPPPP
]^   break	SMPPPPPP
]^   breakfast	VJPPPPPP
]^   bulked	LTPPPPPP
]^   cake	KUPPPPPP
]^   chewed	SMPPPPPP
]^   chicken	KVPPPPPP
]^   consult	TLPPPPPP
]^   cream	LTPPPPPP
]^   day	TLPPPPPP
]^   doughnut	OQPPPPPP
]^   filled	JVPPPPPP
]^   fog	UKPPPPPP
]^   folded	LTPPPPPP
]^   for	E[PPPPPP
]^   i	KUPPPPPP
]^   infused	LTPPPPPP
]^   is	TLPPPPPP
]^   latte	MVPPPOPP
]^   lunch	TLPPPPPP
]^   milk	LVPPPPPP
]^   nail	WIPPPPPP
]^   needed	UKPPPPPP
]^   night	UKPPPPPP
]^   plan	UKPPPPPP
]^   point	SMPPPPPP
]^   posture	UKPPPPPP
]^   pox	UKPPPPPP
]^   problem	UKPPPPPP
]^   rice	LXPPPNPP
]^   roll	KWPPPOPP
]^   run	VJPPPPPP
]^   salad	KUPPPPPP
]^   sandwich	IYPPOPPP
]^   scone	OQPPPPPP
]^   set	JVPPPPPP
]^   shake	LUPPPPPP
]^   smoothy	LTPPPPPP
]^   soup	LQPPPTPP
]^   stuck	UKPPPPPP
]^   sugar	SMPPPPPP
]^   sushi	XHPPPPPP
]^   to	KUPPPPPP
]^   toast	KVPPPPPP
]^   tuna	LTPPPPPP
]^   tutorial	TLPPPPPP
]^   vista	UKPPPPPP
]^   which	KUPPPPPP
]^   while	KUPPPPPP
]^   wrap	JWPPPPPP
]^   x	JVPPPPPP
]^   \u540e	TLPPPPPP
]^  and i	UKPPPPPP
]^  and jerry	WIPPPPPP
]^  with cake	VJPPPPPP
]^  with face	TLPPPPPP
]^  with milk	KUPPPPPP
]^  with springwater	PJVPPPPP
]^  with top	SMPPPPPP
]a   bar	MTOPPPPP
]a   base	KOVPPPPP
]a   bowl	RKSPPPPP
]a   bun	MLYPNPPP
]a   cheese	UKPPPPPP
]a   kimbap	SMPPPPPP
]a   latte	OUOPNPPP
]a   shell	LNVPPPPP
]a   tortilla	PLUPPPPP
]a  ^ bun	OLVPOPPP
]a  ^ egg	OMSPPPPP
]a  ^ roll	MMVPPPPP
]a  and milk	PMSPPPPP
]a  and water	PMSPPPPP
]a  comma no	TLPPPPPP
]a  with bun	PLTPPPPP
]aunit   soup	OROPPPPP
]aunit   syrup	OWKPPPPP
]chatter   30	OVMPOPPP
]chatter   bun	TLTPMPPP
]chatter   curry	LTPPPPPP
]chatter   mushroom	OMTPPPPP
]chatter   noodle	RQLPRPPP
]chatter   oil	UOIPSPPP
]chatter   packet	KRSPPPPP
]chatter   pie	KSRPPPPP
]chatter   pizza	VKRPMPPP
]chatter   risotto	NVNPOPPP
]chatter  ^ bacon	TMMQPPPP
]chatter  ^ banana	ULOPPPPP
]chatter  ^ beef	TPLPPPPP
]chatter  ^ butter	SLOOSPPP
]chatter  ^ cheese	OOKSUPPP
]chatter  ^ coffee	JWPPPPPP
]chatter  ^ juice	ULPOPPPP
]chatter  ^ milk	ONVOMPPP
]chatter  ^ noodle	VPNMPPPP
]chatter  ^ pastry	KOVPOPPP
]chatter  ^ vegetable	SOLPQPPP
]chatter  and broccoli	KWOPPPPP
]chatter  and egg	SMQOPPPP
]chatter  and pork	OMTPPPPP
]chatter  comma 2	LTPPPPPP
]chatter  stop no	ULPOPPPP
]chatter  with bean	LWPOPPPP
]chatter  with it	LSOSPPPP
]chatter  with rice	KSRPPPPP
]chatter with  egg	PWJPPPPP
]chatter with  rice	PMTPPPPP
]chatter with  soup	PUKPPPPP
]chatter with and i	LVNPPPPP
]detail   20	PTPPLPPP
]detail   bean	PMOPTPPP
]detail   bread	NOPPTPPP
]detail   butter	PTMPOPPP
]detail   cherry	LUPPPPPP
]detail   coffee	PMPPSPPP
]detail   cream	OVPOMPPP
]detail   dressing	PPLPTPPP
]detail   for	UKPPPPPP
]detail   potato	PNOPTPPP
]detail   ranch	PUOPLPPP
]detail   rice	NLNPXPPP
]detail   vegetable	PMPPUPPP
]detail   yogurt	OOOPSPPP
]detail  ^ banana	POOPQPPP
]detail  ^ bread	TOPPMPPP
]detail  ^ pav	OUNPNPPP
]detail stop ^ milk	PKPPUPPP
]detail with  milk	OMRPTPPP
]detail with ^ butter	OSMPQPPP
]detail with ^ oil	POMPUPPP
]detail with and margarine	PLPPUPPP
]detail()   butter	PNLPWPPP
]detail()   sauce	PPLPTPPP
]detail() and ^ salt	PPMPSPPP
]detail() stop  sauce	PKPPVPPP
]food()   130	POKPUPPP
]food()   2	PJPPVPPP
]food()   32%	PNMPVPPP
]food()   500	POUPLPPP
]food()   after	ONMPVPPP
]food()   almond	PUOPMOPP
]food()   atchara	PTLPPPPP
]food()   avocado	PXNPKPPP
]food()   bagel	PLOPUPPP
]food()   baguette	OLNPVPPP
]food()   ball	PKOPWPPP
]food()   banana	PYNPIPPP
]food()   bar	OLJP[PPP
]food()   bean	PWNPKPPP
]food()   beer	MUQPMPPP
]food()   bolognese	PKPPUPPP
]food()   bowl	PKNPWPPP
]food()   box	PKPPUPPP
]food()   bread	PMSPPPPP
]food()   brew	PLLPXPPP
]food()   bun	PMPPTPPP
]food()   burger	PKOPVPPP
]food()   burrito	PJOPXPPP
]food()   cake	SKQPQPPP
]food()   caper	PUOPLPPP
]food()   casserole	PMPPSPPP
]food()   cheese	PPYPGPPP
]food()   chicken	PLVPNPPP
]food()   chocolate	PTWPFPPP
]food()   chutney	PQVPIPPP
]food()   cod	POLPUPPP
]food()   coke	PTQPLPPP
]food()   cooky	PKNPVPPP
]food()   corn	PRVPHPPP
]food()   cranberry	PRSPKPPP
]food()   cream	PPYPHPPP
]food()   creamer	PNNPTPPP
]food()   cucumber	P[OPGPPP
]food()   cup	PKOPVPPP
]food()   curry	PKPPVPPP
]food()   custard	PMOPUPPP
]food()   dal	PTPPLPPP
]food()   ear	PVOPJPPP
]food()   edition	POUPLPPP
]food()   egg	PTQPKPPP
]food()   fajita	PLNPVPPP
]food()   feta	OIVPSPPP
]food()   flavored	PM\\PGPPP
]food()   ghee	PLUPOPPP
]food()   ginger	PPUPLPPP
]food()   gnocchi	PLPPUPPP
]food()   gochujang	PNTPNPPP
]food()   granola	PWPPJPPP
]food()   gravy	PUQPKPPP
]food()   grissini	PWMPLPPP
]food()   had	ONTPOPPP
]food()   honey	PTRPJPPP
]food()   ice	PLLPYPPP
]food()   jjigae	PUPPKPPP
]food()   jjim	PWMPLPPP
]food()   juice	PUJPRPPP
]food()   kimchi	PXMPLPPP
]food()   kiwi	PWNPLPPP
]food()   kuzhambu	PWOPJPPP
]food()   latte	PIQPVPPP
]food()   leaf	PKOPVPPP
]food()   lemon	PQTPLPPP
]food()   lemonade	PQPPOPPP
]food()   lettuce	PSTPIPPP
]food()   lowsugar	PTMPOPPP
]food()   macrobar	PLNPVPPP
]food()   masala	PLWPMPPP
]food()   mayonnaise	PNXPKPPP
]food()   mei	PMNPUPPP
]food()   muffin	PLQPSPPP
]food()   mushroom	PNXPJPPP
]food()   no	SOPSKPPP
]food()   nori	POTPMPPP
]food()   o	PTLPPPPP
]food()   oat	PJSPSPPP
]food()   oatmeal	PJOPWPPP
]food()   oil	OWQPJPPP
]food()   olive	PVQPJPPP
]food()   one	ONJPYPPP
]food()   pack	PMMPVPPP
]food()   panini	PJMPYPPP
]food()   parfait	PIPPWPPP
]food()   passata	PSPPMPPP
]food()   passionfruit	PPUPKPPP
]food()   pasta	PIKP\\PPP
]food()   pea	OZOPIPPP
]food()   pepita	PTKPQPPP
]food()   pepper	PQUPJPPP
]food()   pickle	PRTPKPPP
]food()   pizza	PMPPTPPP
]food()   plum	PVOPKPPP
]food()   popcorn	PONPSPPP
]food()   pot	PMMPVPPP
]food()   pudding	PKOPVPPP
]food()   radish	PVOPKPPP
]food()   raisin	PLVPOPPP
]food()   refresher	PLNPVPPP
]food()   rioja	POUPLPPP
]food()   risotto	PLPPTPPP
]food()   roll	POOPSPPP
]food()   romaine	PSMPPPPP
]food()   sabzi	PUPPLPPP
]food()   salad	PEKPaPPP
]food()   salmon	PRNPQPPP
]food()   sandwich	OILP]PPP
]food()   sauce	OYMPMPPP
]food()   seed	PYLPKPPP
]food()   small	PTPPLPPP
]food()   smoothy	PHLP\\PPP
]food()   soda	PMLPWPPP
]food()   soup	PQKPUPPP
]food()   spaghetti	PNMPUPPP
]food()   spinach	PYMPJPPP
]food()   stirfry	PJNPWPPP
]food()   sugar	POVPLPPP
]food()   sum	PMQPSPPP
]food()   syrup	PXMPKPPP
]food()   tablet	PNLPUPPP
]food()   taco	PKNPXPPP
]food()   tagliatelle	PJPPVPPP
]food()   tahini	SWKPKPPP
]food()   tea	PUNPMPPP
]food()   thin	PUPPKPPP
]food()   toffee	POUPLPPP
]food()   tofu	PWMPLPPP
]food()   tomato	PYMPJPPP
]food()   trifle	PWLPMPPP
]food()   turnip	PWOPJPPP
]food()   vermouth	POTPMPPP
]food()   vibe	OLWPMPPP
]food()   wine	PRQPMPPP
]food()   wrap	PGMP]PPP
]food()   yakult	PUMPNPPP
]food()   yogurt	PPKPTPPP
]food()   \u5269	VLOPNPPP
]food()   \u5473	POTPNPPP
]food()   \uc548	TPOPMPPP
]food()  ^ almond	PUOPLPPP
]food()  ^ apple	PWOPJPPP
]food()  ^ avocado	PUOPLPPP
]food()  ^ baguette	PJSPSPPP
]food()  ^ blueberry	PSPPMPPP
]food()  ^ bread	PKMPXPPP
]food()  ^ bun	POKPVPPP
]food()  ^ cheese	PUWPDPPP
]food()  ^ chicken	PNVPMPPP
]food()  ^ chip	PMMPVPPP
]food()  ^ cocoa	PPMPTPPP
]food()  ^ crisp	NMOPVPPP
]food()  ^ egg	PURPIPPP
]food()  ^ frappe	PKPPUPPP
]food()  ^ ginger	ONVPNPPP
]food()  ^ gravy	PRMPRPPP
]food()  ^ green	PVQPJPPP
]food()  ^ honey	PWQPHPPP
]food()  ^ kombucha	PKPPUPPP
]food()  ^ lemon	PTIPSPPP
]food()  ^ marinara	PKPPUPPP
]food()  ^ mayonnaise	PPLPUPPP
]food()  ^ noodle	POUPLPPP
]food()  ^ oatmeal	PKPPVPPP
]food()  ^ oil	POKPVPPP
]food()  ^ onion	PVNPLPPP
]food()  ^ passionfruit	PPTPMPPP
]food()  ^ pasta	PIOPXPPP
]food()  ^ pastry	PPLPTPPP
]food()  ^ peanut	PNUPMPPP
]food()  ^ pita	PKQPUPPP
]food()  ^ plum	PRRPLPPP
]food()  ^ potato	PRRPLPPP
]food()  ^ ragu	PMOPTPPP
]food()  ^ raspberry	PKWPOPPP
]food()  ^ rice	PPSPMPPP
]food()  ^ rioja	PMNPVPPP
]food()  ^ roll	OMMPVPPP
]food()  ^ salad	PJPPWPPP
]food()  ^ sambar	PMPPTPPP
]food()  ^ sandwich	PNPPSPPP
]food()  ^ sauce	PLLPXPPP
]food()  ^ slaw	POKPWPPP
]food()  ^ soup	OLNPWPPP
]food()  ^ spaghetti	PJPPVPPP
]food()  ^ strawberry	PLTPPPPP
]food()  ^ tagliatelle	PKPPUPPP
]food()  ^ tea	ONPPSPPP
]food()  ^ toast	PLOPUPPP
]food()  ^ udon	PKPPUPPP
]food()  ^ watermelon	PPVPJPPP
]food()  ^ yoajung	TOPPMPPP
]food()  ^ yogurt	PVPPJPPP
]food()  ^ \u5634\u8fb9\u8089	PTNPNPPP
]food()  ^ \u62cc\u996d	PUPPKPPP
]food()  and carrot	POUPLPPP
]food()  and cucumber	PPLPTPPP
]food()  and lemon	PLTPPPPP
]food()  and roll	PKOPVPPP
]food()  and stock	PPSPMPPP
]food()  comma 120	PLOPUPPP
]food()  comma had	PPRPNPPP
]food()  comma vegetable	PNJPXPPP
]food()  stop toast	PPUPLPPP
]food()  with egg	PLNPVPPP
]food()  with soda	PPUPKPPP
]food()  with sourdough	PMPPSPPP
]food() and  at	PRRPMPPP
]food() and  bagel	PJPPVPPP
]food() and  baguette	PHPPYPPP
]food() and  bun	PIOPXPPP
]food() and  cheese	PRRPMPPP
]food() and  cream	OKRSQPPP
]food() and  drink	PJPPVPPP
]food() and  flatbread	PNOPTPPP
]food() and  for	QQPPOPPP
]food() and  juice	PTPPMPPP
]food() and  mayonnaise	PPRPOPPP
]food() and  oatmeal	PMPPTPPP
]food() and  panini	PLOPUPPP
]food() and  pita	PKPPUPPP
]food() and  pocket	PKPPVPPP
]food() and  roll	PIOPXPPP
]food() and  sandwich	PILP[PPP
]food() and  soup	PWLPNPPP
]food() and  toast	PWOPLPPP
]food() and  wrap	PKPPVPPP
]food() and ^ cinnamon	PULPOPPP
]food() and ^ dahi	OVLPPPPP
]food() and ^ mushroom	PVKPOPPP
]food() and ^ onion	PLNTSPPP
]food() and ^ rice	PIPRUPPP
]food() and ^ salad	PRUPJPPP
]food() and ^ toast	PSOPNPPP
]food() and and potato	PLOPUPPP
]food() and with gravy	PLPPTPPP
]food() and with sauce	PKQPTPPP
]food() colon and green	PPMPUPPP
]food() comma  1	PWMONPPP
]food() comma  150	PQOPPPPP
]food() comma  2	PUKPPPPP
]food() comma  200	PSNPPPPP
]food() comma  30	PUKPPPPP
]food() comma  bread	PWKPNPPP
]food() comma  dip	PTLPPPPP
]food() comma  filled	POVPKPPP
]food() comma  finger	PLTPPPPP
]food() comma  fry	PMUPOPPP
]food() comma  iced	PUKPPPPP
]food() comma  roasted	PKXPNPPP
]food() comma  sauce	POMPTPPP
]food() comma  still	VNMPOPPP
]food() comma ^ cheese	PLNPVPPP
]food() comma and baguette	POMPUPPP
]food() comma and onion	POMPVPPP
]food() comma and pork	PNMPUPPP
]food() comma and potato	PNLPVPPP
]food() comma and sandwich	PLNPVPPP
]food() comma and vegetable	PNNPTPPP
]food() comma comma apple	PROPOPPP
]food() comma comma cheese	PLNPVPPP
]food() comma comma cucumber	PUMPOPPP
]food() comma comma lime	TMPPPPPP
]food() comma comma sauce	PLPPTPPP
]food() comma comma vegetable	PLNPVPPP
]food() comma with icing	PPKPUPPP
]food() comma with side	PXHPPPPP
]food() line ^ rice	PVJPPPPP
]food() with  added	OUOPMPPP
]food() with  bread	PONPTPPP
]food() with  butter	NVJPRPPP
]food() with  cake	PJVPOPPP
]food() with  dip	PYHPOPPP
]food() with  dressing	PMKPXPPP
]food() with  filling	OMVPOPPP
]food() with  floss	PULPOPPP
]food() with  fry	PTLPPPPP
]food() with  icing	PNLPVPPP
]food() with  lane	XMLPOPPP
]food() with  mayonnaise	POTPMPPP
]food() with  oil	PWKPOPPP
]food() with  one	PTLPPPPP
]food() with  paste	PNRPPPPP
]food() with  pork	PLTPOPPP
]food() with  rice	OMPPUPPP
]food() with  salad	PULPPPPP
]food() with  sauce	OQLPTPPP
]food() with  tomato	PJWPPPPP
]food() with  tortilla	PORPPPPP
]food() with  water	PKUPPPPP
]food() with ^ cab	VNMPPPPP
]food() with ^ cake	TOPPNPPP
]food() with ^ ham	PTJPRPPP
]food() with ^ mustard	PWJPPPPP
]food() with ^ olive	TKRPPPPP
]food() with ^ raisin	PLNPVPPP
]food() with ^ rye	OKNPXPPP
]food() with ^ sourdough	PLQPSPPP
]food() with and almond	PVKPOPPP
]food() with and bacon	PKVPOPPP
]food() with and bread	PULPOPPP
]food() with and broccoli	PULPPPPP
]food() with and cheese	PPRPOPPP
]food() with and chia	PSMPPPPP
]food() with and chip	PVKPPPPP
]food() with and cracker	OUNPOPPP
]food() with and parmesan	PWJPPPPP
]food() with and pea	PJVPPPPP
]food() with and sauce	PNMPUPPP
]food() with and strawberry	PULPPPPP
]food() with and sugar	OUMPOPPP
]food() with and vegetable	PPJPVPPP
]food() with comma 120	PMKPYPPP
]food() with comma cheese	PPKPVPPP
]food() with comma shrimp	PPRPNPPP
]food() with comma tomato	PPKPUPPP
]food() with stop a	OTNPOPPP
]food(-   2	PNOPTPPP
]food(-   bhaji	PVPPJPPP
]food(-   broccoli	PWOPIPPP
]food(-   cheese	TRPPJPPP
]food(-   curry	PTPPLPPP
]food(-   honey	PTPPMPPP
]food(-   milk	PSRPKPPP
]food(-   poriyal	PUPPKPPP
]food(-   rice	PLVPOPPP
]food(-   vegetable	PSRPLPPP
]food(-  ^ butter	QUOPLPPP
]food(-  ^ omelette	PVPPJPPP
]food(-  ^ salad	PRRPKPPP
]food(-  ^ sambal	PVPPJPPP
]food(-  ^ tea	PVPPJPPP
]food(- and  at	PIPPXPPP
]food(- and with gravy	PVPPJPPP
]food(- with  cream	OYMPLPPP
]food(- with  pork	PONPTPPP
]food(- with ^ water	RPUPIPPP
]food(- with with onion	PPVPJPPP
]food-)   2	PTMPOPPP
]food-)   40	PJSPRPPP
]food-)   americano	PVLPNPPP
]food-)   arugula	PWMPLPPP
]food-)   avocado	PWMPLPPP
]food-)   bagel	PGNP[PPP
]food-)   banana	PVPPJPPP
]food-)   bean	PVNPMPPP
]food-)   bisque	PMNPVPPP
]food-)   blueberry	PUOPLPPP
]food-)   bowl	PINPYPPP
]food-)   box	PLOPUPPP
]food-)   brew	PVMPNPPP
]food-)   bun	PLNPVPPP
]food-)   burger	PMMPVPPP
]food-)   cabbage	PTQPKPPP
]food-)   char	TNOPNPPP
]food-)   cheesecake	PNOPSPPP
]food-)   chip	PKSPRPPP
]food-)   chow	PKOPUPPP
]food-)   co	PUPPKPPP
]food-)   coffee	PWMPLPPP
]food-)   coke	PWOPJPPP
]food-)   congee	PLOPUPPP
]food-)   cooky	PMOPUPPP
]food-)   creamer	PNMPUPPP
]food-)   crunch	PSSPJPPP
]food-)   cup	PLUPPPPP
]food-)   curd	PWLPMPPP
]food-)   dressing	PSUPHPPP
]food-)   egg	PRQPMPPP
]food-)   er	PULPNPPP
]food-)   flavored	PJZPMPPP
]food-)   fried	PMKPWPPP
]food-)   grape	PWNPLPPP
]food-)   gravy	PTRPKPPP
]food-)   green	PUQPJPPP
]food-)   half	PMSPPPPP
]food-)   honey	PXKPNPPP
]food-)   jelly	PMNPTPPP
]food-)   juice	PXLPLPPP
]food-)   kimchi	PXJPNPPP
]food-)   kombucha	PMNPVPPP
]food-)   lech	PPTPMPPP
]food-)   lettuce	PNUPMPPP
]food-)   level	UNPPMPPP
]food-)   mango	PJWPPPPP
]food-)   meal	STOPJPPP
]food-)   milk	PUPPLPPP
]food-)   o	POTPNPPP
]food-)   palya	PUMPNPPP
]food-)   pepper	PLWPMPPP
]food-)   poptart	PMOPTPPP
]food-)   pork	OKXPNPPP
]food-)   potato	RQSPJPPP
]food-)   raita	PUMPNPPP
]food-)   rice	PXLPMPPP
]food-)   rm	PMSPOPPP
]food-)   salad	PVLPOPPP
]food-)   salt	POWPJPPP
]food-)   sandwich	PHNPZPPP
]food-)   satsuma	PTNPOPPP
]food-)   sauce	PUSPIPPP
]food-)   seltzer	PPKPTPPP
]food-)   small	PKOPTPSP
]food-)   soup	PUNPNPPP
]food-)   spinach	PXMPLPPP
]food-)   sugar	PLSPQPPP
]food-)   tea	PTLPQPPP
]food-)   thoran	PULPOPPP
]food-)   toast	PNMPVPPP
]food-)   tofu	PXOPJPPP
]food-)   tomato	PULPOPPP
]food-)   trimming	PPMPTPPP
]food-)   vegetable	PVNPLPPP
]food-)   water	PYMPKPPP
]food-)   wrap	ONQPRPPP
]food-)  ^ apple	PUPPLPPP
]food-)  ^ ayam	PNJPXPPP
]food-)  ^ bacon	POUPLPPP
]food-)  ^ banana	PTPPLPPP
]food-)  ^ bhaji	PKPPUPPP
]food-)  ^ cake	OMPPSPPP
]food-)  ^ cheese	PKUPPPPP
]food-)  ^ chip	PKOPUPPP
]food-)  ^ creamer	PMPPTPPP
]food-)  ^ dip	OLPPUPPP
]food-)  ^ durian	PMOPTPPP
]food-)  ^ honey	PPTPLPPP
]food-)  ^ lemonade	PRKPSPPP
]food-)  ^ mango	PMUPNPPP
]food-)  ^ pineapple	PNTPNPPP
]food-)  ^ pita	PNOPSPPP
]food-)  ^ raspberry	PSPPMPPP
]food-)  ^ rice	PTRPJPPP
]food-)  ^ sabzi	PKOPVPPP
]food-)  ^ soup	OLNPWPPP
]food-)  ^ spinach	PWNPKPPP
]food-)  ^ strawberry	PQSPKPPP
]food-)  ^ sweet	OPUPMPPP
]food-)  ^ tomato	PWNPKPPP
]food-)  ^ yogurt	PLOPUPPP
]food-)  and sugar	PVOPKPPP
]food-)  comma carrot	PPUPKPPP
]food-)  with rice	PNVPMPPP
]food-) and  bean	PXNPKPPP
]food-) and  chip	PVPPKPPP
]food-) and  ciabatta	PKPPVPPP
]food-) and  coke	PMPPSPPP
]food-) and  fry	PSNPOPPP
]food-) and  rice	PWOPKOPP
]food-) and  roll	PJOPWPPP
]food-) and  sandwich	PJPPVPPP
]food-) and  tofu	PULPOPPP
]food-) and  wrap	SIPPTPPP
]food-) and ^ onion	PNMPUPPP
]food-) and ^ rice	PVJPPPPP
]food-) colon  bean	TPLPPPPP
]food-) comma  ball	PMSPOPPP
]food-) comma  cheese	PONPUPPP
]food-) comma  cup	PSNPPPPP
]food-) comma  curry	PMSPPPPP
]food-) comma  egg	PRNPPPPP
]food-) comma  fried	PKUPPPPP
]food-) comma  one	PMSPPPPP
]food-) comma  rice	PJTPRPPP
]food-) comma  soup	PULPOPPP
]food-) comma  was	VLOPPPPP
]food-) comma  wrapped	OOTPNPPP
]food-) comma ^ cheese	PMNPUPPP
]food-) comma ^ papadum	PLTPPPPP
]food-) comma and pork	PPLPTPPP
]food-) stop  her	VMOPOPPP
]food-) with  account	UPKPPPPP
]food-) with  carrot	PMTPPPPP
]food-) with  chicken	PNUPOPPP
]food-) with  chip	PVKPPPPP
]food-) with  chutney	PTMPPPPP
]food-) with  cracker	PSMPPPPP
]food-) with  cream	PYJPNOPP
]food-) with  curry	PWJPOPPP
]food-) with  dip	PVKPOPPP
]food-) with  dressing	PQKPUPPP
]food-) with  egg	PNTPOPPP
]food-) with  from	PLVPOPPP
]food-) with  gravy	PKUPPPPP
]food-) with  icecream	PSNPPPPP
]food-) with  impit	PKUPPPPP
]food-) with  inside	OLVPPPPP
]food-) with  jam	PKUPPPPP
]food-) with  mayonnaise	PQMPSPPP
]food-) with  meat	PRLPRPPP
]food-) with  onion	PJVPPPPP
]food-) with  pepper	PITPSPPP
]food-) with  poh	PLTPPPPP
]food-) with  pok	PLTPPPPP
]food-) with  rice	PVMPNPPP
]food-) with  salad	PTLPPPPP
]food-) with  street	VOMPOPPP
]food-) with  vegetable	PSMPPPPP
]food-) with ^ ajitama	PLTPPPPP
]food-) with ^ batter	VOKPPPPP
]food-) with ^ lemon	PJVPPPPP
]food-) with ^ ranch	PULPNPPP
]food-) with ^ vegetable	PLOPUPPP
]food-) with ^ vinaigrette	PULPOPPP
]food-) with ^ water	RKXPKPPP
]food-) with and butter	PULPPPPP
]food-) with and cabbage	PRNPPPPP
]food-) with and carrot	PKUPPPPP
]food-) with and cilantro	PLTPPPPP
]food-) with and corn	PNRPPPPP
]food-) with and meat	PKSPQPPP
]food-) with and pork	PLUPOPPP
]food-) with and side	PKUPPPPP
]food-) with and spinach	PULPPPPP
]food-) with and toast	PTLPPPPP
]food-) with and tomato	PKTPQPPP
]food-) with and vegetable	PHVPRPPP
]food-) with and yogurt	PULPPPPP
]food-) with comma 120	PNNPTPPP
]food-) with with dressing	PPJPVPPP
]food-) with with top	OTMPPPPP
]food--   bean	PRUPIPPP
]food--   style	WPPPIPPP
]food--  ^ dry	PPSPNPPP
]food--  with egg	PPTPLPPP
]food-- and ^ cheese	RSQPJPPP
]food-- with  for	POOPTPPP
]food-- with  wing	PVNPLPPP
]food-- with and tea	PVOPLPPP
]food1   onion	PPKPUPPP
]food2   bread	PUOPNPPP
]food2   yogurt	PSQPLPPP
]food2  ^ milk	PPMPSPPP
]food2  ^ rice	POSPNPPP
]food2  ^ vegetable	OOTPMPPP
]food3   bar	PNMPUPPP
]food3   bean	PVOPKPPP
]food3 with  milk	PUKPPPPP
]measure   chip	SQSPJPPP
]measure  ^ bowl	OOOPNOQU
]measure  ^ egg	PRKPSPPP
]measure with ^ cheese	PLUPPPPP
]unknown1   cheese	PPKUPPPP
]unknown1   cream	NNOWOPPP
]unknown1   for	VMPMPPPP
]unknown1   sauce	ONNVOPPP
]unknown1  ^ fry	LPPTPPPP
]unknown2   bread	ULQPOPPP
]unknown2  ^ water	SPLOSPPP
]unknown3   flavored	POVPKPPP
]unknown3   rice	PQKPUPPP
]unknown3   roll	TPLPPPPP
]unknown3   soup	PMTPOPPP
]unknown3  ^ coffee	PMPPSPPP
]unknown3  ^ milk	MUOPPPPP
]unknown3  ^ rice	MTOTNPPP
^ #0.02 	WPOPLPOP
^ #0/00 	TNROONQO
^ #0/00 ^	MOOOONVS
^ #0/000 ^	UOOPOPOP
^ #00 colon	UOPPMOPP
^ #01 	PPQPPNRP
^ #01 colon	ZPPPPMJP
^ #01 with	WPPPOMMP
^ #02 	ZNPOOGSP
^ #02 ^	POOOOLTS
^ #02 colon	TOPPTNLP
^ #02 comma	UPPPPOMP
^ #02size ^	OPPPONUP
^ #03 	\\OPPPJKP
^ #03 colon	VOPPNNPP
^ #04 	XPNONOOO
^ #04 colon	VOPPNOOP
^ #05 	XOPNKPNQ
^ #exact 	VOOPNJRR
^ #exact ^	QOOOOKTU
^ #exact with	NPPPOKRV
^ #unit 	TMTOPUHP
^ #unit ^	QNOOOJUU
^ #w0 	ONPOPNQT
^ #w0 ^	LOOOPNTU
^ #w0 comma	MPOPPOUP
^ #w0 stop	WPOPPOKQ
^ #w0 with	QOOPONNW
^ #w1 	POPPQJUQ
^ #w2 	RMPOOMSS
^ #w2 ^	QOOPNMUQ
^ #w2 comma	TPPPPNOP
^ #w3 	VOOOMMRO
^ #w4 	\\NNNNNPO
^ a 	ZOOOPETP
^ a ^	NPPPRNSP
^ asize 	UPQPOISP
^ aunit 	WNOOONQO
^ aunit ^	POOPPLRT
^ aunit comma	QPPPPKTR
^0 #04 	VOPPPKPP
^0 #exact 	ROPPSRLO
^0 #unit comma	PPPPPLQS
^0 #unit stop	PPPPPLTP
^0 aunit 	KOPPOZNP
^1 #02 	JOPPQZMP
^1 #03 	KNPPN\\NP
^1 #03size 	OPNPPTOP
^1 #04 	KOSPOUPP
^1 #exact 	ROOPPULO
^1 #unit 	NOPPNWOO
^1 #unit line	PPPPPMSP
^1 #w0 	SLOPOPTO
^1 #w0 and	MPPPPOVO
^1 #w0 with	NPPPOPTO
^1 #w2 	NTPPSOMO
^1 asize 	MPPPPTOP
^1 aunit 	NOOPPVOO
^2 #0.02 	LKPPPZPP
^2 #0/00 	NNOPQZJO
^2 #01 	KMNOObKO
^2 #01 comma	KOOPOOXP
^2 #01 line	RPPPOLTP
^2 #01 stop	ZOPPPGQP
^2 #01 with	QPPPOLTP
^2 #01size 	ONOONYNO
^2 #02 	GPNONeKO
^2 #02 and	OPPPOOTP
^2 #02 colon	VOPPNLQP
^2 #02 comma	OPPPOMWP
^2 #02 stop	YOPPPLMP
^2 #02 with	MPPPQJXP
^2 #02size 	NMOPOZMP
^2 #03 	CLOOMjMO
^2 #03 colon	TOPPPMPP
^2 #03size 	NMPPPVOP
^2 #04 	JMOPQZOP
^2 #exact 	LNNOPeFN
^2 #exact comma	MPPPOLZN
^2 #exact line	PPPPOKWO
^2 #unit 	LOMNMiFN
^2 #unit and	PNPPPPSP
^2 #unit comma	OOPPOH\\N
^2 #unit line	PPPPPKVP
^2 #unit with	QPPPSKRP
^2 #w0 	QQPON^HK
^2 #w0 and	OPOPNLXP
^2 #w0 comma	QPOPOKXP
^2 #w0 line	MPOPRLTR
^2 #w0 with	PPOPQKUP
^2 #w0size 	NMPOMVSO
^2 #w1 	LMNOPbJO
^2 #w1 comma	YPPPPKMP
^2 #w1 with	WQOPOJQP
^2 #w1size 	NNNON[NO
^2 #w2 	NIPNNbLN
^2 #w2 comma	TPPPOLQP
^2 #w2 with	OOPPONVP
^2 #w2size 	MNPPNZNO
^2 #w3 	EQOOP_MO
^2 #w4 	MJOOO\\OO
^2 a 	NMNNO^MN
^2 a stop	UPPPPKPP
^2 a with	NRPPTGUP
^2 aexact 	MNOOOXOO
^2 asize 	NMNON]NO
^2 aunit 	PNMMMfHM
^2 aunit and	NPPPPNVP
^2 aunit comma	VPPPPISP
^2 aunit stop	OPPPPLUP
^2 aunit with	QPPPPLUO
^3 #02 	SPPPSMMP
^3 #02 stop	SPPPPMRP
^3 #02 with	POPPNJYP
^3 #03 	QRPPOLRP
^3 #exact 	MPPPOXMP
^3 #unit 	OKOPOWRO
^3 #unit line	PPPPPKXO
^3 #w0 	MMPPPXNP
^3 #w2 	NVNPRMNP
^3 #w3 	TOPPSLOP
^3 asize 	UPPPPMOP
^4 #03 	QSPPVFQP
^4 #03 comma	ROPPOMRP
^4 #04 	PUQORIOO
^4 #exact comma	RPPPOITR
^4 #exact line	PPPPOMUO
^4 #exact stop	SOPPPIVP
^4 #exact with	QPPPPKTP
^4 #unit 	TTPPPETP
^4 #unit comma	RPPPPLUN
^4 #unit with	PPPPOKXO
^4 #w2 	PVPPPKPP
^4 #w3 	VPPOPKPO
^4 #w4 	XOPPPKPP
^4 aunit 	UOPPPMPP
_ #01 and	LPPPPTPP
_ #01 colon	RPPPVKOP
_ #01 stop	NPPPUPNP
_ #02 comma	OOPPPOTP
_ #02 stop	LOPPPUPP
_ #04 	KQOOUTMO
_ #04 colon	UOOPRLOP
_ #04 comma	TOPPPNPP
_ #05 	RNOORONS
_ #exact colon	RPPPSQKP
_ #exact comma	TOPPPNPO
_ #unit with	NOPPPUNP
_ #w0 	PPOPPSSL
_ #w0 comma	MOPPPUQO
_ #w0size 	NLPPPWOP
_ #w1size 	NOPPPTPP
_ #w2 stop	NNPPOVOP
_ #w2 with	OOOPPUOP
_ a 	SNPPQOPP
_ a colon	MPPPPSPP
_ aunit 	QNOOOSPO
_0 #02 	RPPPOUJP
_0 #exact 	SPPPTMON
_0 #exact colon	PPPPOVKP
_0 #exact comma	QPPPPRJS
_0 #unit 	PORPOWIO
_0 #unit with	NPOPPUOP
_0 aunit and	NPPPOTOP
_0 aunit with	SOOOOSOO
_1 #02 	QPPPSQMP
_1 #exact with	OPOPPUNO
_1 #w0 	TPOOPNMS
_1 #w0 stop	NOOOOOXN
_2 #0.02 	POOOMOWO
_2 #0/00 	POQOLPTR
_2 #0/00 comma	NONPOSPR
_2 #01 comma	POOOOVNO
_2 #01 with	OPOPPVLP
_2 #01size 	OPPPMPUP
_2 #02 	OOPOMNXP
_2 #02 and	NOOOOUPO
_2 #02 colon	MPOPOMXP
_2 #02 line	TOPPPPMP
_2 #02 with	POOPPWLO
_2 #02size 	PPPPNOUP
_2 #03 	PPPPKL[P
_2 #04 	LPOPLO[P
_2 #exact 	NOOOMOYP
_2 #exact colon	OPOPOH[P
_2 #exact stop	OPPPPNWM
_2 #exact with	OPOPPXKO
_2 #unit 	OOPOMK\\P
_2 #unit comma	ONPOOPRS
_2 #unit with	WONOOVJN
_2 #w0 	OOPOOMRU
_2 #w0 colon	OPSPPMLU
_2 #w0 comma	PONOPOPV
_2 #w0 with	PQPOOSOM
_2 #w1 	WOOOMKTP
_2 #w1 stop	LPPPOSSP
_2 #w2 	SPQOLNSO
_2 #w2 and	ONOONSTO
_2 #w2 comma	PNOOOTPR
_2 #w2 stop	NOPPPOUP
_2 #w4 	IOOOPPZP
_2 #x1 	OOOPNOWP
_2 #x2 	OOOPNPWO
_2 #x3 	OOPPNPUP
_2 a and	SOOOMSPO
_2 a stop	MPPPOUQP
_2 a with	VOOOQOOO
_2 asize and	OOOOOWNO
_2 aunit 	NOOONQTS
_2 aunit colon	PPPPPKUP
_2 aunit comma	POOOOQSQ
_2 aunit with	UOOPQPMO
_3 #0.02 	YNOPMNOO
_3 #02 line	WOPPOLOP
_3 #w2 	UOOPSPJP
_3 #w2 and	POPOOTOP
_3 #w2 with	PPNPOTPP
_3 a 	KPPPPUPP
_4 #02 	RPPPOWIP
_4 #03 	WOOONUGQ
_4 #04 	TOTOMONO
_4 #04 and	OOPPMVOP
_4 #05 comma	YONOOONN
_4 #exact 	TPOPOQIT
_4 #exact comma	OOPPOVOM
_4 #unit 	TPPPORHT
_4 #w3 	UOOORMOO
_4 #w4 	XNNOOQNO
_4 a with	LPPPOUPP
\`#0.02 food() false	NLPPPVPP
\`#0.02 food() true	LKPPPYPP
\`#0.02 food2 true	WMPPMOPP
\`#0/00 ^ undefined	MOOOONVS
\`#0/00 chatter false	TRSPPMLP
\`#0/00 food() false	NPOPTSMP
\`#0/00 food() undefined	NMPPO[LP
\`#0/000 ^ undefined	UOOPOPOP
\`#0/002 chatter false	WNPPNOOP
\`#01 #01 false	VPPPPJQP
\`#01 #05 undefined	TPPPOOOP
\`#01 #exact false	POPPOJXP
\`#01 #unit false	KPPPPVPP
\`#01 chatter false	VQPPOHRP
\`#01 chatter true	VPPPPMMP
\`#01 chatter undefined	UPPPQOKP
\`#01 detail undefined	OPPPTONP
\`#01 detail(- false	OPPPQVLP
\`#01 food() false	POOOOZKO
\`#01 food() undefined	NOOOPWLQ
\`#01 food3 false	UPPPPIRP
\`#01 unknown3 undefined	MPSPPWJP
\`#01size food() false	ONPPOZJP
\`#01size food() true	PPPPPKVP
\`#02 #exact false	PPPPOMTP
\`#02 #w2 false	MOPPPUPP
\`#02 ^ undefined	POOOOLTS
\`#02 chatter false	ROPPOOSP
\`#02 chatter true	YPPPPINP
\`#02 chatter(- true	NOPPPWLP
\`#02 detail false	OPPPWJQP
\`#02 detail true	JPPPO\\LP
\`#02 detail(- true	LOPPO^JP
\`#02 energy undefined	VPPPPJPP
\`#02 food() false	MOOPOSUO
\`#02 food() true	JNOOObKO
\`#02 food() undefined	TOPPOOPP
\`#02 food(- false	NUOOOJUO
\`#02 food(- true	HMPPOdIP
\`#02 food1 true	UPPPPIPR
\`#02 food2 false	NXPPPIRP
\`#02 food3 false	ROPPPRMP
\`#02 food3 true	IOPPPVSP
\`#02 unknown1 false	WPPPPHRP
\`#02 unknown1 true	VPPPPKPP
\`#02 unknown2 true	TPPPOKSP
\`#02 unknown3 false	\\OQPOENP
\`#02 unknown3 true	NOPPQTNP
\`#02 unknown3 undefined	SPRPQQJP
\`#02size ^ undefined	OPPPONUP
\`#02size food() true	OMOPPYMP
\`#02size food(- true	PPPPPVLP
\`#03 #03 false	RSPPPKPP
\`#03 #04 false	VOPPPLOP
\`#03 a false	VOPPPLPP
\`#03 chatter false	XNPPOIRP
\`#03 detail false	MPPPSULP
\`#03 detail(- false	NOPPSOQP
\`#03 detail(- true	NOPPPSPP
\`#03 food() false	JRPPPSQP
\`#03 food() true	FLOPMdOO
\`#03 food(- true	IPOPOYPP
\`#03 food3 false	VOPPPNNP
\`#03 food3 true	JPPPPVPP
\`#03 seller false	LOPPPVPP
\`#03 unknown3 false	WQPPOKNP
\`#03size food() true	MMPPPXOP
\`#04 chatter true	KOPPNXPP
\`#04 food() false	JTSPQNOP
\`#04 food() true	KLOPOZQP
\`#04 food(- true	JMPPPZPP
\`#04 food1 true	UNPPPMPP
\`#04 food2 false	LWPPPMPP
\`#04 food2 undefined	MOPPPTPP
\`#04 food3 false	WOOPPMOP
\`#04 unknown3 false	XOPPPKOP
\`#04 unknown3 undefined	ZPOPMOLP
\`#05 chatter false	UPOOQNMQ
\`#05 chatter true	MNOPORSR
\`#05 food() false	KTOOOOVO
\`#05 food() undefined	XMPPNOOP
\`#05 food(- false	NUOPSNOO
\`#05 food1 true	MSUPNOOO
\`#05 food3 false	YLPOPNOO
\`#05 unknown1 true	UMPPPOPP
\`#05 unknown1 undefined	VPNPOPOO
\`#05 unknown3 true	ULPPNRPP
\`#exact #01 false	PPPPPLVO
\`#exact #02 false	QPPPPLUO
\`#exact #02 true	PPPPPNSP
\`#exact ^ undefined	QOOOOKTU
\`#exact chatter false	WPPPODWP
\`#exact chatter true	TPPPPLQP
\`#exact chatter undefined	NPPPOKOY
\`#exact chatter(- false	OOPPRTMP
\`#exact detail false	TOPPTKPO
\`#exact detail true	OPPPPUMP
\`#exact detail undefined	KPPPOJ[Q
\`#exact detail(- false	MOOOOWPO
\`#exact food() false	ONOONXPN
\`#exact food() true	POOPPZIO
\`#exact food() undefined	QOOPRSMN
\`#exact food(- false	OOOOMUSO
\`#exact food2 undefined	VPPPPLOP
\`#exact measure(- false	OPPPOUMP
\`#exact unknown1 false	RPPPPIVO
\`#exact unknown3 undefined	NPPPPXLO
\`#unit #01 false	PPPPPKVP
\`#unit #exact false	MNOPOQWO
\`#unit #exact undefined	OOPPPOTP
\`#unit #unit false	OOPPPNUP
\`#unit ^ undefined	QNOOOJUU
\`#unit a false	LOPPSRRO
\`#unit aunit false	PPPPPOSO
\`#unit chatter false	ROOPOMUO
\`#unit chatter true	SOPPOKTP
\`#unit chatter undefined	NPPPULOS
\`#unit chatter(- false	OMPPPYLP
\`#unit detail true	OPPPPUMP
\`#unit detail(- false	OOOOOWNO
\`#unit food() false	OQNOOWOO
\`#unit food() true	ROOOOXJO
\`#unit food() undefined	NMPPNVQP
\`#unit food(- false	PQOOOUOO
\`#unit food(- true	RNPPPVLP
\`#unit food1 false	PPPPPWJP
\`#unit food2 false	OSPPPSLP
\`#unit food3 false	ONOPPVMP
\`#unit unknown1 false	SPRPPIRP
\`#unit unknown3 false	UOPPOKRP
\`#unit unknown3 undefined	NPPPOSPP
\`#w0 #01 false	OPPPRMSO
\`#w0 #02 false	OPOPPKXP
\`#w0 #unit false	MPPPPOVO
\`#w0 #w0 undefined	RPOPPMNT
\`#w0 ^ undefined	LOOOPNTU
\`#w0 a false	OPPPOLWP
\`#w0 chatter undefined	MOOPOMUU
\`#w0 detail false	NOOPTVLO
\`#w0 food() false	POPONWQM
\`#w0 food() undefined	PMRONYMN
\`#w0 food(- false	KOOPPYQN
\`#w0 food2 true	OPTPSNOM
\`#w0 food3 false	OOPPTONR
\`#w0 unknown1 false	YOOPPLNO
\`#w0 unknown3 false	MROPOMVP
\`#w1 a false	VPPPPNMP
\`#w1 chatter false	XOOOONNO
\`#w1 chatter true	XPPPPJOP
\`#w1 chatter undefined	XPPPPLMP
\`#w1 detail false	JPPPPZNP
\`#w1 detail(- false	LOPPNZMP
\`#w1 energy undefined	NPPPPNTP
\`#w1 food() false	PNOPOXMP
\`#w1 food() undefined	KQPPOQTP
\`#w1 food(- false	QOOOQSNO
\`#w1 measure false	YPPPOLLP
\`#w1 unknown1 false	VPPPPKOP
\`#w2 #w1 false	MPPPOPTP
\`#w2 ^ undefined	QOOPNMUQ
\`#w2 chatter false	TNOOOKVO
\`#w2 chatter true	YOPPPLLP
\`#w2 chatter undefined	KPPPPOWP
\`#w2 detail() false	MNPPPWNP
\`#w2 detail(- true	PMOOOXNO
\`#w2 energy false	MNPPPMPY
\`#w2 food() false	MTOPONSP
\`#w2 food() true	SKNOM[NO
\`#w2 food(- false	MUPPQOPP
\`#w2 food(- true	PLOOO]KO
\`#w2 food1 true	PPPPSNOP
\`#w2 food2 false	LMPPOVRP
\`#w2 food2 true	SQSPPLNP
\`#w2 food3 false	ONPPTQNP
\`#w2 unknown1 false	TPPPPOMP
\`#w2 unknown2 false	LQPPPUOP
\`#w2 unknown2 true	SUPPPIPP
\`#w2 unknown3 false	OQSPROLO
\`#w3 #w4 false	UOPPPMPP
\`#w3 #w4 undefined	UPPPNOOP
\`#w3 chatter false	VQPPOJRP
\`#w3 detail() true	MOPPPVOP
\`#w3 detail(- true	LOPPPVOP
\`#w3 food() true	MLPPQYNP
\`#w3 food() undefined	WRPPPHPP
\`#w3 food2 false	PUPPPLPP
\`#w3 unknown1 false	UOPPONOP
\`#w3 unknown2 false	KOPPPWOP
\`#w3 unknown3 undefined	LPPPNOXP
\`#w4 chatter false	WNOONOOO
\`#w4 food() true	NKPPPYPP
\`#w4 food(- true	OOOPOVOO
\`#w4 unknown1 false	TNPPPOPP
\`a ^ undefined	NPPPRNSP
\`a chatter false	POPPQLUP
\`a chatter undefined	QPPPQLSP
\`a chatter(- false	HPPPQXOP
\`a detail(- false	ROOPNTOP
\`a food() false	QOOPPUNO
\`a food() undefined	KOOOPXQO
\`a food(- false	IOOOQ[NO
\`a food1 false	VPPPOJQP
\`a food3 undefined	LPPPOVOP
\`a unknown1 false	YPPPPHPP
\`a unknown2 false	UPOPOMQP
\`a unknown2 undefined	UPPPPLOP
\`a unknown3 undefined	MPPPNVPP
\`aexact chatter false	VOPPMOPP
\`asize #w1 undefined	PPPPPMTP
\`asize chatter false	UPPPOLPP
\`asize chatter(- false	MOPPPUPP
\`asize detail(- false	LOPPPWOP
\`asize food() undefined	QOOPNUNP
\`aunit ^ undefined	POOPPLRT
\`aunit a false	TPPPOJUO
\`aunit chatter(- false	KOOPOXOO
\`aunit detail false	POPPPVLO
\`aunit detail(- false	MOOOOZMO
\`aunit detail(- true	UPPPPMOP
\`aunit food() false	KPOOO]MO
\`aunit food() true	QOOOOVMO
\`aunit food() undefined	NNOOOVRO
\`aunit food(- false	PPOONWNO
\`aunit food(- true	XPPPPJOP
\`aunit food2 true	SPPPPNOP
\`aunit food3 undefined	LPPPPUPP
\`aunit unknown1 false	VPPPPJPP
\`aunit unknown1 undefined	TPPPPKQP
\`aunit unknown3 undefined	LPPPPWMP
aabsent  chatter	YPPPHPPP
aabsent  detail	PQJUPPPP
aabsent  food()	NOPLWPPP
aabsent  food-)	KLNO]POP
aabsent  food3	MOOOUPPP
aabsent and food()	OIM^NPPP
aabsent and food(-	PNOVNPPP
aabsent comma detail	UOOONPPP
aafter  #02	ROPPPULP
aafter  #unit	NOOPP[JO
aafter  #w0	MONPOVRN
aafter  aunit	TPPPPPLP
aafter  chatter	_KQOJOOO
aafter  detail	MJ\\RMOOO
aafter  detail(-	PWLPNPPP
aafter  energy	POPPPQSN
aafter  food()	YZIOGOOO
aafter  food(-	Q[LOJPOP
aafter  food1	WLSPLPPP
aafter  food2	SJXPLPPP
aafter  food3	VQLPMPPP
aafter  measure	LQPOMJ_M
aafter  measure()	NOOPNN]K
aafter  unknown3	ZLNPMOOO
aafter and a	KPPPPVPP
aafter and detail(-	PVMPOPPP
aafter and food()	NYMOLPPP
aafter and food(-	PYKONPOP
aafter colon #exact	OPPPPLVO
aafter comma #unit	OOPPPWLP
aafter comma detail	TROPLPPP
aafter comma detail(-	OWMOOOOO
aafter comma food()	OVOONOOO
aafter comma food(-	OTPOOOOO
aafter comma unknown1	UOPPLPPP
aafter comma unknown2	UNNPPPPP
aafter comma unknown3	MVOOOPPP
aafter line food()	OZJONPPP
aafter line food(-	PVMPOPPP
aafter line food3	USLPNPPP
aafter stop food()	OYKPOPPP
aafter stop food(-	OUNOOOOO
aafter with chatter	MPUPOPPP
aafter with detail	PVLPOPPP
aafter with detail()	OLWPOPPP
aafter with food()	NUQOMPOP
aafter with food3	USJPOPPP
aafter with measure	WONPONOO
aafter with unknown3	QVKPOPPP
abefore  #0/002	MTPPPOPP
abefore  #02	MUPPPNPP
abefore  #04	JYPPPNPP
abefore  #05	IXOPORPP
abefore  #unit	PXPPPJOP
abefore  #w3	OUPPPLPP
abefore  a	TPPPPLPP
abefore  chatter	QUOONOPO
abefore  chatter()	LTVONOOO
abefore  chatter(-	M[QNMNOO
abefore  detail	WUONKNON
abefore  detail()	[QNOLNOO
abefore  detail(-	O\\QNKNNN
abefore  energy	NNPPOVRM
abefore  food()	KcWMGMMM
abefore  food(-	LaRNINNN
abefore  food1	NURONOOO
abefore  food2	TXNOKOOO
abefore  food3	M[POLOOO
abefore  measure	MRPONXNO
abefore  measure()	NROOOWMO
abefore  measure(-	MXRONOOO
abefore  milk()	MYOPNOPO
abefore  seller	GZSOOOOO
abefore  unknown2	WSLONOOO
abefore  unknown3	OZNONOOO
abefore with food()	OGZPPPPP
aname  #01	NOPONOVO
aname  #01size	PPPPMOUP
aname  #02	POPOPLVP
aname  #02size	PPPPNNVP
aname  #03	OOOOPLWP
aname  #04	NOPPSNSP
aname  #exact	POOONKZP
aname  #unit	POPOMOYN
aname  #w0	OOQONNSR
aname  #w1	LPPPRNTQ
aname  #w3	OOPOVLQP
aname  #x1	OOOPNOVP
aname  #x2	OOOPMPXO
aname  #x3	OOOPMPVP
aname  a	KPPPXRLP
aname  asize	OPPPNNVP
aname  aunit	MPOPLQXO
aname  chatter	NOQNYONO
aname  chatter(-	QMPOVPOO
aname  chatter--	NNROYNNO
aname  detail	PMQPVONO
aname  detail()	KOSOVOOO
aname  detail(-	OOLOYOOO
aname  detail--	NMQOZONO
aname  energy	OPPOPMVN
aname  food()	LOKMaONN
aname  food(-	OKNO\\OOO
aname  food-)	JSNMbMLM
aname  food--	NOQNZNMN
aname  food1	LOPOZOOO
aname  food2	MPNN[ONO
aname  food3	MPNOZONO
aname  measure	MOQOXOON
aname  measure()	RONOYNMO
aname  measure(-	OMNPYPOP
aname  measure-)	OOOOUOOO
aname  measure--	ONOOXOOO
aname  milk(-	PKOPXPOP
aname  milk-)	OOOOVOOO
aname  unknown1	MOROTPOO
aname  unknown2	QPNOUOOO
aname  unknown3	QNOPWONO
aname and #02	KOPPOWRO
aname and #04	OOPPMVOP
aname and #exact	PPPPOTNP
aname and #unit	OOPPOXMO
aname and #w2	NNOONUSO
aname and a	QOPPMTPP
aname and asize	OOPPOTOP
aname and aunit	UNOONVMO
aname and chatter	TRNOOOOO
aname and chatter()	NUOPNPPP
aname and detail	PUIOUOOO
aname and detail(-	OSJOWOPO
aname and energy	OSPPNTMO
aname and food()	N]BOWOOO
aname and food(-	PXGOUOOO
aname and food-)	MQMO[NOO
aname and food--	ONOOWOOO
aname and food1	LTNPTOPP
aname and food2	ORLOWOOO
aname and food3	LPNPXPPP
aname and measure(-	PSOPOPPP
aname and unknown1	VOPPLPPP
aname and unknown2	XPOOLOOO
aname and unknown3	QTNOOOPP
aname colon #01	LPOPTMTP
aname colon #02	MPOPONXP
aname colon #exact	OPOPQLRT
aname colon #unit	OPNPQNVO
aname colon aunit	PPPPPKUP
aname colon chatter	TOROLOOO
aname colon chatter(-	PMVPOPPP
aname colon detail	PMSOQPOP
aname colon detail(-	PMXPMPPP
aname colon energy	OPOPOOVN
aname colon food()	PI[OPOOO
aname colon food(-	OHVPTPPP
aname colon measure	WOPPNMPO
aname colon measure(-	PLUPOPPP
aname colon seller	KONPYPOP
aname colon unknown3	OMWPNPPP
aname comma #01	SOPPOUJP
aname comma #exact	NOOOOWRL
aname comma #w2	NMOONVTN
aname comma a	VOOPMNRP
aname comma chatter	RMSOROOO
aname comma chatter(-	O\\OOKOOO
aname comma detail	NMUNVONO
aname comma detail(-	QTOOOOOO
aname comma energy	NOOPOSUM
aname comma food()	QYIOROOO
aname comma food(-	O^JONOOO
aname comma food1	WONOOOOO
aname comma measure	RMQORPOO
aname comma measure(-	OZNOMOOO
aname comma seller(-	OYNOMOOO
aname comma unknown1	MOQOUOOO
aname comma unknown2	OOYOLOOO
aname comma unknown3	QYOOLOOO
aname line #02	WPPPPMMP
aname line #exact	OOPPPXLO
aname line #unit	TOPPPSKO
aname line chatter(-	OXNONOOO
aname line detail()	OUOPNPPP
aname line detail(-	O\\KOMOOO
aname line food()	P\\JOMOOO
aname line food(-	ObGOKOOO
aname line unknown3	QUNONOOO
aname stop #01	OPPPUMOP
aname stop #w1	MPPPPSPP
aname stop chatter	[MNOMOOO
aname stop detail	TNJPUPPP
aname stop food(-	OYMOMPOO
aname stop unknown2	WONPNPOP
aname stop unknown3	NWNONPOP
aname with #01	OPOPPWLP
aname with #02	OONPOZKO
aname with #exact	OPOPPZIO
aname with #unit	PONOO[JO
aname with #w0	ORNPPSOO
aname with asize	POOPPTOP
aname with aunit	ROOOPUNO
aname with chatter	VMQOQNOO
aname with detail()	PRROOOOO
aname with detail(-	ORSOQNOO
aname with food()	ROQNTNNN
aname with food-)	LRQNVNNO
aname with food3	SQQONOOO
aname with measure	WNPOORLO
aname with unknown1	TPOOQOOO
aname with unknown3	TPROMOOO
apart  #02	OPOPWNNP
apart  #w0	UPQPRKNP
apart  #w1	\\POPMKMP
apart  chatter	LOMO[OOO
apart  chatter()	WLNPPPPP
apart  chatter(-	OJWPQPPP
apart  detail	UJNOVOOO
apart  detail(-	PEYOUPPO
apart  energy	PPPPPPJW
apart  figure	NPOPSPPP
apart  food()	OCTM\`OOO
apart  food(-	OC[OUPPP
apart  food-)	LNON_NNN
apart  food--	ONNOWOOO
apart  food2	NKNN^OOO
apart  food3	KLTOXOOO
apart  measure	KOPO]JNQ
apart  measure()	OOOPWNNO
apart  measure(-	PNVPMPPP
apart  unknown2	IONP\\PPP
apart  unknown3	KLTOXPOO
apart and a	YPOPPJPP
apart and chatter	SNSONOOO
apart and chatter(-	OMVOOOPP
apart and detail	QLSOROOO
apart and detail(-	OIYOPPPP
apart and food()	LChNMOOO
apart and food(-	OE\`ONPOP
apart and food-)	ONVPMPPP
apart and food2	MLdOFPOO
apart and food3	JMbOJPOO
apart and measure	OPUPOMPP
apart and unknown2	IPPPWPPP
apart and unknown3	IIaPNPPP
apart comma #exact	OPOPPQLV
apart comma #w0	OPPPPQLT
apart comma chatter	WOROKOOO
apart comma chatter(-	PJXPPPPP
apart comma detail	NP[QHPOO
apart comma detail()	LOZOMOPO
apart comma detail(-	PMUPOPPP
apart comma food()	MKcOJOOO
apart comma food(-	OG\\OOPPP
apart comma food2	MNZPMPPP
apart comma food3	NM[OLPPO
apart comma measure	OOQOKPSS
apart comma unknown1	ZPNPJPPP
apart comma unknown3	OIZPOPPP
apart line detail(-	PLVPOPPP
apart line food()	OKYPNPPP
apart line food(-	PJWPOPPP
apart stop #exact	PPPPPMTP
apart stop chatter	POUPNPPP
apart stop detail(-	PTLPPPPP
apart stop food()	PXKPNPPP
apart stop unknown2	KOXPOPPP
apart with asize	RPTPPKOP
apart with chatter	UOPOMPOP
apart with detail	MNZOLPPP
apart with food()	PPYOJPPP
apart with food3	RNSPNPPP
apart with measure	OOVPOQMO
atalk  #01	VPPOPMOQ
atalk  #02	VOPOOONP
atalk  #03	VNOOONOP
atalk  #04	VNPOONRO
atalk  #05	ZKONNNOS
atalk  #exact	SOOOPRLQ
atalk  #w1	UOOOOMQO
atalk  #w1size	NOPPPUOP
atalk  #w5	XOOOPMOO
atalk  a	UOOOONRO
atalk  chatter	fQOT=NMN
atalk  chatter()	XLOOPPOP
atalk  chatter--	VNPPLPPP
atalk  detail	ZPPRGOOO
atalk  detail()	XOPOMOOO
atalk  detail(-	MWTSJNOO
atalk  food()	UXSW@MMN
atalk  food(-	PXRSHNNO
atalk  food-)	aQPR>OOP
atalk  food--	YOPPIPPP
atalk  food1	bMOOHNNN
atalk  food2	\`NNTEONO
atalk  food3	ZOSQHNNO
atalk  measure	ZONOITON
atalk  measure()	ROOOMTQO
atalk  measure-)	KNPPPWPP
atalk  seller	XMOOOOOO
atalk  unknown1	]MPNNNNO
atalk  unknown2	\`KQOJNNO
atalk  unknown3	\\NOQLNNO
atalk and #w1	JPPPPVPP
atalk and aunit	KPPPPVPP
atalk and chatter	VOOOOOOO
atalk and detail	XMQOLPPP
atalk and food()	\`JKONPPP
atalk and food-)	\\KOOKPOO
atalk and food2	XMNPNPPP
atalk and food3	\\MKPNPPP
atalk and unknown3	YKNOOPOO
atalk colon #00	XMOOOOOO
atalk colon #01	XOOPOOLP
atalk colon #03	YOPPOKNP
atalk colon #04	XOOOOONO
atalk colon #05	YNOOOOOO
atalk colon a	MPPPPSPP
atalk colon detail	MUOPPPPP
atalk colon energy	MOPPOPLY
atalk colon food()	NTQOOOPO
atalk colon food(-	OXKPOPPP
atalk comma #02	POPPPLVP
atalk comma #04	TPPPPNOP
atalk comma #exact	TPPPPHSR
atalk comma #unit	NOOOOQXL
atalk comma #w1	NPPPPTPP
atalk comma a	LOPPOXOP
atalk comma aunit	LOPPPRUO
atalk comma chatter	^LMONOOO
atalk comma detail	ZPJQMOPP
atalk comma detail()	ULPPPPPP
atalk comma energy	RPPPPNMT
atalk comma food()	WMQOOOOO
atalk comma food2	[LMONOOO
atalk comma unknown1	ZMOOMOOO
atalk comma unknown2	]NJOOOOO
atalk comma unknown3	]GNPPOOP
atalk line food()	NVMOPPPP
atalk line food(-	OULPPPPP
atalk stop #01	POPPOTOP
atalk stop a	JPPPPWPP
atalk stop aunit	NOPPPWMP
atalk stop chatter	YNOOOOOO
atalk stop food2	WNNPNOPP
atalk stop food3	WPMPNPOP
atalk stop unknown2	YMNOOOOO
atalk stop unknown3	VMOPPPPP
atalk with #exact	OOOOPVNO
atalk with #unit	UOOOPSMN
atalk with #w1	LPPPPVOP
atalk with #w2	MOOPPSSO
atalk with aunit	WOOOOQMO
atalk with chatter	\\NMONOOO
atalk with detail	QNVOMOOO
atalk with detail(-	PNUOOOPP
atalk with food()	SM]MJONO
atalk with food(-	OK[ONOOO
atalk with food1	YMQOMOOO
atalk with food2	TNVOLOOO
atalk with food3	QJ[ONOOO
atalk with measure	VOPOOMQO
atalk with measure(-	NMXOOOOO
atalk with unknown2	UORONOOO
atalk with unknown3	UKVONOOO
aundefined  #exact	QNPPPTOP
aundefined  a	NPPPPRPP
aundefined  food()	RUNOONOO
aundefined  food3	OUOPOOPP
aundefined  seller	QUOOONOO
aundefined line food()	OSNPPPPP
aundefined with a	TPPPPMPP
awhole  #exact	UPPPPKPP
awhole  chatter	XNOPMPPP
awhole  detail	XNKPPPPP
awhole  food1	VOPPLPPP
awhole  food2	VNOPNPPP
awhole  food3	VMOPNPPP
awhole  measure	NPOPNPH]
awhole  measure()	OPOPNPKZ
awhole  unknown3	VJPPPPPP
awhole comma #exact	TPPPPLPP
babsent #exactg	PPPPPTNN
babsent added	VPPPJPPP
babsent extra	VOPNMPPP
babsent iced	NQJXOPPP
babsent onion	OOMTQPPP
babsent small	OPPPPPUL
babsent sour	PLNXNPPP
babsent \u7c89	MOPOUPPP
bafter #01	LOPPPYMP
bafter #02	TOOPPTKO
bafter #03	QOPPPUKP
bafter #unitcup	PPPPPULP
bafter #w0half	QOOPPRRN
bafter a	LOPPOVPP
bafter air	LQSPPPPP
bafter avocado	PTMPPPPP
bafter bag	NPOPPOUO
bafter bakery	UPLPPPPP
bafter banana	MWLPPPPP
bafter biscuit	YKNPOPPP
bafter black	PKVPPPPP
bafter boiled	KOWPPPPP
bafter bone	LNWPPPPP
bafter bottle	NPOPPOTP
bafter bowl	NOOPNN]K
bafter chicken	PROPOPPP
bafter chili	PTMPOPPP
bafter cob	VMOPNPPP
bafter cooked	NNWOOPPP
bafter cream	PMTPPPPP
bafter cup	NPOPNPUO
bafter didnt	RNPPPPPP
bafter donne	UMOPOPPP
bafter dry	PKWPOPPP
bafter ea	TLPPPPPP
bafter each	VNNPOPPP
bafter egg	RTKPOPPP
bafter energy	OOOOOVVH
bafter figure	WLOPOPPP
bafter glass	NPOPOOVO
bafter granola	PUKPPPPP
bafter grape	SKRPPPPP
bafter ham	PLUPPPPP
bafter hl	NTOPPPPP
bafter mango	OTMPPPPP
bafter maple	OJWPPPPP
bafter mint	PTMPPPPP
bafter multigrain	ONVPMPPP
bafter no	XNOPLPPP
bafter nos	VLOPOPPP
bafter pickled	PTLPPPPP
bafter plate	NPPPONXM
bafter pod	MPSPPPPP
bafter pork	PMTPPPPP
bafter pot	OSMPOOSP
bafter raw	NKXPPPPP
bafter restaurant	UNMPPPPP
bafter roasted	PUKPPPPP
bafter roll	YKPPMPPP
bafter romaine	TMPPPPPP
bafter salmon	PJVPPPPP
bafter sauteed	OULPPPPP
bafter shell	KPUPPPPP
bafter shredded	PUKPPPPP
bafter shrimp	PUKPPPPP
bafter skinless	PPKVPPPP
bafter skinon	NOUPNPPP
bafter soup	SKSPOPPP
bafter teriyaki	PMTPPPPP
bafter tomato	OTNPOPPP
bafter water	PKVPPPPP
bafter whipped	LSSPOPPP
bafter whole	SOUPPOKP
bafter wing	VMOPNPPP
bafter \u5473\u589e	MTOPPPPP
bafter \u81b3	TOOPPPPP
bbefore #0/002	MTPPPOPP
bbefore #03	IWPPPPPP
bbefore #04	JYPPPNPP
bbefore #05	IXOPORPP
bbefore #w3	OUPPPLPP
bbefore a	TPPPPLPP
bbefore actual	ULPPPPPP
bbefore almond	NVMPOPPP
bbefore bag	ONPPPUOP
bbefore bagel	OWNPNPPP
bbefore baked	H]NPOPPP
bbefore banana	NPSPOPPP
bbefore bar	NUPPONPP
bbefore bara	OLVPOPPP
bbefore beef	PKVPPPPP
bbefore black	KWQPOPPP
bbefore blue	KVOPPPPP
bbefore boiled	MUOPPPPP
bbefore bone	JVPPPPPP
bbefore bottle	OMPPPUPP
bbefore bowl	OLPPOZMO
bbefore braised	MVMPPPPP
bbefore breakfast	LTPPPPPP
bbefore brewed	LTPPPPPP
bbefore bright	UNOPOPPP
bbefore broccoli	PMSPPPPP
bbefore brown	MYLPOPPP
bbefore bry	OMTPPPPP
bbefore bun	PMUPOPPP
bbefore butter	MRSPOPPP
bbefore buttery	VJPPPPPP
bbefore cabbage	PUKPPPPP
bbefore cafe	JWPPPPPP
bbefore can	OKPPPXOP
bbefore carrot	OMSPPPPP
bbefore carton	OMPPPUPP
bbefore cat	KUPPPPPP
bbefore cereal	VLOPPPPP
bbefore charred	XHPPPPPP
bbefore cheese	NUNPOPPP
bbefore cherry	NMVPPPPP
bbefore chewy	VJPPPPPP
bbefore chia	PJVPPPPP
bbefore chilled	VKPPPPPP
bbefore chocolate	OWJPPPPP
bbefore chopped	MVNPOPPP
bbefore chunky	ULPPPPPP
bbefore ciabatta	PTLPPPPP
bbefore classic	VJPPPPPP
bbefore clementine	LVNPPPPP
bbefore cloud	VLPPPPPP
bbefore cold	VLPPOPPP
bbefore cooked	GZPPOPPP
bbefore cooky	KYNPNPPP
bbefore cool	WKOPOPPP
bbefore crackling	WKNPPPPP
bbefore creamy	WJPPOPPP
bbefore crisp	XMOOOOOO
bbefore crispy	VLOPOPPP
bbefore cup	OLPPOVPP
bbefore custard	XKMPPPPP
bbefore date	MTPPPPPP
bbefore deep	WIPPPPPP
bbefore dense	VKPPPPPP
bbefore diet	PUKPPPPP
bbefore dinner	OULPPPPP
bbefore dry	NVNPPPPP
bbefore energy	LROPOURM
bbefore espresso	PLUPPPPP
bbefore extra	UMOPPPPP
bbefore feather	SMPPPPPP
bbefore fiber	KUPPPPPP
bbefore fishball	PNRPPPPP
bbefore flaky	WJPPPPPP
bbefore flour	PLTPPPPP
bbefore fluffy	XJPPPPPP
bbefore fortune	MUPPPPPP
bbefore fragrant	UKPPPPPP
bbefore freshly	VKPPPPPP
bbefore from	UKPPPPPP
bbefore frosted	MSPPPPPP
bbefore frothy	WIPPPPPP
bbefore frozen	IOYPPPPP
bbefore fudgy	SMPPPPPP
bbefore full	TLPPPPPP
bbefore garlicky	TMPPPPPP
bbefore go	ULPPPPPP
bbefore golden	YIOPPPPP
bbefore gooey	UKPPPPPP
bbefore grandma	IWPPPPPP
bbefore grated	OTMPPPPP
bbefore gravy	PVKPPPPP
bbefore green	LXNPOPPP
bbefore grilled	LTRPOPPP
bbefore gs	VKPPPPPP
bbefore guacamole	PTMPPPPP
bbefore hearty	ULPPPPPP
bbefore her	VKPPOPPP
bbefore herb	TLPPPPPP
bbefore his	VJPPPPPP
bbefore homemade	JVPPPPPP
bbefore iced	MUOPOPPP
bbefore instant	KVPPOPPP
bbefore juicy	XJNPPPPP
bbefore jumbo	PRTPPJPP
bbefore kimchi	PUKPPPPP
bbefore large	PVPPPJPP
bbefore leftover	ULOPPPPP
bbefore lemon	RJTPPPPP
bbefore lemonade	PQOPPPPP
bbefore luscious	TLPPPPPP
bbefore melting	UKPPPPPP
bbefore microwave	JVOPPPPP
bbefore mini	OWNPOMPP
bbefore mixed	LUOPPPPP
bbefore mochi	OLUPPPPP
bbefore more	XKOPOPPP
bbefore mugful	ULPPPPPP
bbefore my	TLPPPPPP
bbefore nana	LTPPPPPP
bbefore nest	XKOPOPPP
bbefore nip	UKPPPPPP
bbefore no	KUPPPPPP
bbefore nutty	VKOPOPPP
bbefore oat	ONUPNPPP
bbefore oatcake	PTMPPPPP
bbefore old	ULPPPPPP
bbefore oyster	OTMPPPPP
bbefore pack	OLPPPVPP
bbefore paneer	PIWPPPPP
bbefore papad	PLTPPPPP
bbefore pastel	UKPPPPPP
bbefore peach	OWKPPPPP
bbefore pepper	XLLPPPPP
bbefore perfectly	ULPPPPPP
bbefore pickle	OXIPPPPP
bbefore pillowy	WJOPOPPP
bbefore piping	TNOPPPPP
bbefore plain	JRTPPPPP
bbefore plum	PUKPPPPP
bbefore pod	XHPPPPPP
bbefore point	ULPPPPPP
bbefore poppy	LTPPPPPP
bbefore prince	MSPPPPPP
bbefore ramekin	UKPPPPPP
bbefore rasher	WJPPPPPP
bbefore raw	MVMPPPPP
bbefore ready	LVPPOPPP
bbefore red	JZMPPPPP
bbefore regular	PWPPPJPP
bbefore rice	POUONPPP
bbefore ripe	XNLPOPPP
bbefore roasted	LYMPOPPP
bbefore roll	UKQPOPPP
bbefore romaine	OMTPPPPP
bbefore salmon	PNSPPPPP
bbefore salted	LWNPOPPP
bbefore savory	UKPPPPPP
bbefore schmear	UKPPPPPP
bbefore second	WLOPNPPP
bbefore seed	ULPPPPPP
bbefore serving	ONPPPUPP
bbefore silky	XIPPPPPP
bbefore size	JVPPPPPP
bbefore sizzling	VKPPPPPP
bbefore sliced	KWOPPPPP
bbefore smoky	XIOPPPPP
bbefore smooth	SMPPPPPP
bbefore sour	M[IPOPPP
bbefore spray	TLPPPPPP
bbefore steamed	KXOPPPPP
bbefore steaming	WJPPPPPP
bbefore sticky	YHPPPPPP
bbefore stroopwafel	LTPPPPPP
bbefore stuffed	LUOPPPPP
bbefore sugar	NSPPOPPP
bbefore sweet	SQNPOOPP
bbefore sweetened	LTPPPPPP
bbefore syrup	TNOPPPPP
bbefore t	YHOPPPPP
bbefore tangy	WJOPPPPP
bbefore tart	TMPPOPPP
bbefore taste	WJPPPPPP
bbefore tender	WNNPOPPP
bbefore teriyaki	PWJPOPPP
bbefore thick	SSOPOLPP
bbefore thin	SUNPOKPP
bbefore tiger	NTPPOPPP
bbefore ting	LUOPPPPP
bbefore toasted	JWQPPPPP
bbefore toasty	TMPPPPPP
bbefore tofu	PIWPPPPP
bbefore tomato	VNMPOPPP
bbefore tortilla	PLUPOPPP
bbefore unsweetened	MQTPPPPP
bbefore velvety	TMPPPPPP
bbefore wafer	NYLPOPPP
bbefore walnut	NWLPPPPP
bbefore warm	XJOPPPPP
bbefore white	MOXPNPPP
bbefore whole	OURPOLPP
bbefore wholemeal	NPUPNPPP
bbefore wholesome	VJPPPPPP
bbefore zero	LTPPPPPP
bname #0,0005	VOOPMPOO
bname #01	MOOOPRUO
bname #01size	OOOPMPUP
bname #02	OOOOOPVP
bname #02size	OPOPMOVP
bname #03	OOOOPQUO
bname #04	QNOOTNQO
bname #05	TLLNTQTN
bname #exactg	NNNOORUP
bname #exactml	NOOOOVRN
bname #unithandful	PPPPPMSP
bname #unitpump	PPWPPMNP
bname #unitscoop	PPPPPVKP
bname #unitshot	PPVPORJP
bname #unitstick	PPPPPNRP
bname #unittablespoon	OPOPOOUO
bname #w0a	OOOPMPXN
bname #w0half	OPPOPUSI
bname #w0shared	OOOPNNH_
bname #w0split	PPSPNKJZ
bname #w1	PPNOQQRP
bname #w1size	PONPMTRP
bname #w2	NLPOPSUN
bname #w2a	OOPPMUQO
bname #x1	OOOPNOVP
bname #x2	ONOOMOXO
bname #x3	OOOPMPVP
bname 1%	OPMPUPPP
bname 10%	NOUPNPPP
bname 2%	MTJPUPPP
bname a	POOOSSOO
bname about	TPOPNPPP
bname absolute	SPPPMPPP
bname across	TPPPMPPP
bname added	ONOOVPPP
bname aexactoz	OOOOOUOO
bname after	XQOPIPPP
bname again	TPOPMPPP
bname aged	OOMPUPPP
bname agedashi	PTLPPPPP
bname aioli	PVLPNPPP
bname air	MVPPNPPP
bname ajitama	PLTPPPPP
bname aka	YONPKPPP
bname all	IOWPQPPP
bname almond	OKTPSPPP
bname american	QQMPQPPP
bname amul	MTPPOPPP
bname animal	LPSPRPPP
bname anko	POTPMPPP
bname anna	UQNPLPPP
bname any	KPNPXPPP
bname applesauce	OVLPOPPP
bname asize	NNOOMUTO
bname asparagus	PTQPKPPP
bname at	SPTPJPPP
bname ate	UPPPLPPP
bname atta	PKSPRPPP
bname aunitbed	SPPPSKPP
bname aunitglass	LOPPOXPO
bname aunithandful	NPPPOOVP
bname aunitpot	MPPPOUNP
bname aunitside	TPPPPMPP
bname aunitspoon	VOPPONOO
bname aussy	UPLPOPPP
bname avocado	PSHPUPPP
bname babybel	PTPPMPPP
bname bacon	POMPUPPP
bname badam	PMOPTPPP
bname bagel	PFNP\\PPP
bname bagged	LWOPOPPP
bname baguette	PJMPZPPP
bname bak	NMNPWPPP
bname bake	LOOOYPPP
bname bakewell	POUPLPPP
bname ball	OOOPWOMP
bname balsamic	PUNPMPPP
bname bamboo	PUKPPPPP
bname banana	QULPPPPP
bname bangkit	MOOPUPPP
bname bar	LOOP\\OKP
bname barbecue	NORPRPPP
bname barista	KPUPPPPP
bname base	YPKPMPPP
bname bath	SOOPPPPP
bname batter	VOMPMPPP
bname bean	PTKPSPPP
bname bed	UOOPOOOO
bname beef	OMQPTPPP
bname been	MOOPUPPP
bname before	VPPPKPPP
bname bernaise	NWOPMPPP
bname berry	PVLPOPPP
bname bhaat	PUNPMPPP
bname bhaji	PNOPSPPP
bname biscuit	MOOPUPPP
bname bit	SPPPMSNP
bname bitter	PITPTPPP
bname blackcurrant	PKPPUPPP
bname blanket	MNNPXPOP
bname bluberry	OVMPOPPP
bname blue	PNUPMPPP
bname blueberry	PRTPKPPP
bname boil	JPPPVPPP
bname boiled	QTQPKPPP
bname boiling	LOVPPPPP
bname bok	PWKPNPPP
bname boston	PNTPNPPP
bname bowl	PMMO_MMN
bname box	POOPXOJP
bname breakfast	INNP\\PPP
bname brew	PKPPUPPP
bname brewed	VOMPOPPP
bname brine	NOXPLPPP
bname brioch	PLPPUPPP
bname brisket	POWPKPPP
bname broccolini	PUMPNPPP
bname broken	LSTPMPPP
bname browny	PNOPTPPP
bname bry	VOMPOPPP
bname built	UPOPLPPP
bname bulgogi	PRSPKPPP
bname burger	OPMPUPPP
bname burrito	PNOPSPPP
bname butter	NVLOSPPP
bname buttered	MWOPMPPP
bname buttermilk	OUPPLPPP
bname cacik	NVOPMPPP
bname cafe	PQTPLPPP
bname cake	PMLPXPPP
bname calcium	NOLPWPPP
bname caramel	NMWPOPPP
bname carnita	PMUPNPPP
bname carrot	PSKPSPPP
bname casserole	PKMPYPPP
bname cassi	OOSPNPPP
bname chamoy	MUPPNPPP
bname cheese	OMKO[PPP
bname chef	UONPOPPP
bname chia	PTPPMPPP
bname chicken	OKSOTPOP
bname chimichurri	PSOPNPPP
bname chinese	QTLPPPPP
bname chipotle	LOSPTOOP
bname chive	PKQPTPPP
bname chocolate	PLTPQPPP
bname choi	NVNPOPPP
bname chundo	NTOPOPPP
bname chunk	TOOPSNMP
bname chunky	OPUPLPPP
bname cilantro	OLPPVPPP
bname clementine	VONPNPPP
bname clotted	PWNPLPPP
bname club	JQPPUPPP
bname coated	ROJPVPPP
bname cob	MMOPXPPP
bname cola	PLSPRPPP
bname coleslaw	PRNPPPPP
bname combo	IPOPYPPP
bname condensed	PVLPNPPP
bname congee	PKNPWPPP
bname consomme	NYLPNPPP
bname cook	MPOPTPPP
bname cooker	NPPPSPPP
bname cooking	PMMPWPPP
bname cooky	NPMPVPPP
bname cool	SSLPOPPP
bname cored	MPSPPPPP
bname cornbread	PUQPJPPP
bname corned	PKVPNPPP
bname corner	VPPPNNOP
bname cottage	PXJPOPPP
bname courgetti	PUMPNPPP
bname couscous	PUMPNPPP
bname cracked	TPPPLPPP
bname cream	OSMPSPPP
bname creamer	PMOPTPPP
bname creaming	LOTPPPPP
bname creme	NOOPUPPP
bname crinkle	OUNPOPPP
bname crisp	NTNOSOOO
bname crispy	NKOPXPPP
bname croissant	OONPTPPP
bname crumbled	TOSPKPPP
bname crunch	MOOPVPPP
bname crushed	NVQPKPPP
bname crust	NNROTPPP
bname cubed	PPTPLPPP
bname cup	NQOPXLNO
bname curry	ONRPRPPP
bname curtido	LVOPPPPP
bname custard	NMXPMPPP
bname dahi	PUQPJPPP
bname dai	VOOPLPPP
bname daikon	PLUPOPPP
bname dairy	OOMPUPPP
bname dal	RWLPLPPP
bname darjeeling	LUPPOPPP
bname dark	POMPVPPP
bname decaf	ONLOYOOO
bname demi	PKSPRPPP
bname didnt	WMOPNPPP
bname diet	NSNOTOOO
bname diluted	TPQPKPPP
bname dip	QMNPVPPP
bname dog	KPPPVPPP
bname doner	PSJPSPPP
bname double	ONQPTPPP
bname dough	NTPPOPPP
bname dressed	VSKPMPPP
bname dressing	RKPLWPPP
bname drink	DPPP]PPP
bname drop	OOPPUNOP
bname drumstick	OLPPUPPP
bname dry	OOWPMPPP
bname duck	PITPSPPP
bname durian	PLOPVPPP
bname during	TPPPMPPP
bname dusted	VPNPMPPP
bname edamame	PVKPPPPP
bname edition	JPPPVPPP
bname egg	NMROVOOO
bname energy	LPPOQOZL
bname enrobed	XMOPLPPP
bname everything	JRRPSPPP
bname extra	WMMOROPO
bname ezme	NUOPOPPP
bname fastfood	OPJPWPPP
bname fat	PNLOXPPP
bname feta	PSJPSPPP
bname figure	ULPOROOO
bname fillet	NPUPUMMP
bname filling	KNOPYPPP
bname finely	MPVPNPPP
bname finger	MNQPWPMP
bname first	UPOPLPPP
bname fishball	PWMPLPPP
bname flaked	PUNPNPPP
bname flavored	GNLP\`PPP
bname food	HPPPXPPP
bname for	TPOPNPPP
bname frappe	PKPPUPPP
bname frappuccino	PIPPXPPP
bname free	ONOPUPPP
bname fresh	PNOOVPPP
bname freshly	XPMPLPPP
bname fried	NTNOROOP
bname frite	NWMPNPPP
bname frittata	PKPPVPPP
bname frm	VONPNPPP
bname frozen	UPKPRPPP
bname fruit	PLMPXPPP
bname fukujinzuke	KVOPPPPP
bname gao	KPVPPPPP
bname garden	KRRPQPPP
bname genmai	PUOPLPPP
bname georgia	UONPNPPP
bname geotjeori	PTMPPPPP
bname ghee	OXLPMPPP
bname gim	PVMPMPPP
bname glass	OMSPMVOO
bname glutenfree	PPLPUPPP
bname go	ONOPTPPP
bname goat	PLPPTPPP
bname gomen	LVOPOPPP
bname goreng	NNNPVPPP
bname graham	PKPPUPPP
bname grande	PPPPMQSP
bname grass	PTKPQPPP
bname grated	PVLPNPPP
bname green	OQPOUONO
bname gremolata	MUOPPPPP
bname grilled	POUPLPPP
bname guava	PLNPVPPP
bname gula	OLUPQPPP
bname had	SPOPNPPP
bname halfsugar	MNXPMPPP
bname halved	OPUPLPPP
bname ham	PLNPWPPP
bname hand	NLWPPPPP
bname handful	OOPPKUSP
bname hangover	TPPPLPPP
bname has	VPNPMPPP
bname hazelnut	PPUPLPPP
bname head	NPPPWONP
bname heaped	VPPPNPMP
bname herb	PMPPSPPP
bname high	LPOPWOPP
bname hijiki	PUOPKPPP
bname home	RSPPLPPP
bname homemade	TOJPTPPP
bname honey	ORLPSPPP
bname horseback	MPPPTPPP
bname horseradish	OUQPMPPP
bname hot	MTOPQPPP
bname hotdog	PKQPUPPP
bname hulled	OOVPLPPP
bname icecream	OVSPJPPP
bname icing	QKWPMPPP
bname ie	VNOPMPPP
bname inc	UOOPMPPP
bname inch	KPPPVPPP
bname incl	VOOPMPPP
bname individual	LPOPUPPP
bname ingredient	VOLPOPPP
bname instant	RMMPUPPP
bname into	UPPPKPPP
bname item	SONPOULP
bname its	WONPMPPP
bname jacket	PIOPXPPP
bname jalebi	PTPPLPPP
bname japanese	TQLPPPPP
bname jelly	QIMPZPPP
bname juice	NGSPYPPP
bname just	WPMPNPPP
bname kadala	PUPPKPPP
bname kala	PPUPLPPP
bname kale	PRUPKPPP
bname kangkong	PUPPKPPP
bname kanten	MMWPOPPP
bname kat	VNMPOPPP
bname katsu	SLNPRPPP
bname kaya	PQTPLPPP
bname kenduri	UNOPNPPP
bname kernel	NOOPTPPP
bname kesar	OOWPKPPP
bname key	OOTPNPPP
bname khichdi	PLOPUPPP
bname kimchi	PVNPMPPP
bname kinako	OVNPMPPP
bname kingfish	POSPNPPP
bname kinpira	PUNPMPPP
bname kraut	NMVPPPPP
bname kuah	PUMPNPPP
bname l	WPPPLMRP
bname lap	PMSPPPPP
bname large	NQRPLRPQ
bname latte	OOOPTPPP
bname lavosh	OWMPMPPP
bname layer	VOMPOPPP
bname layered	XPNPLPPP
bname leaf	MTQPPOOP
bname leek	PJRPUPPP
bname leftover	VOMPNPPP
bname leg	IOSPVPPP
bname lemon	NRRPNPPP
bname lemonade	ONOPTPPP
bname lentil	POOPSPPP
bname less	JPYPMPPP
bname lettuce	PRKPTPPP
bname level	MPYPKPNP
bname light	LSMPVPPP
bname lime	OSKPSPPP
bname lingonberry	OUOPMPPP
bname little	SOOPNRPP
bname lol	SPPPMPPP
bname lowsalt	OPJPXPPP
bname lowsugar	KOVPPPPP
bname lox	OYKPNPPP
bname luncheon	PRMPRPPP
bname m	SPMPPPPP
bname mac	OWLPNPPP
bname made	TPOPNPPP
bname malantou	PTOPMPPP
bname mango	OMVPOPPP
bname marble	OPMPTPPP
bname march	LPPPTPPP
bname margarine	PKMPYPPP
bname margherita	POLPVPPP
bname marmalade	NVRPKPPP
bname marmite	PVNPLPPP
bname martini	ONNPUPPP
bname masala	OKTPRPPP
bname mash	OWJPPPPP
bname mashed	QRRPKPPP
bname mata	OTQPMPPP
bname matcha	PJWPOPPP
bname mate	JPPPVPPP
bname mcdonald	JQOPWPPP
bname meal	GPOPZPPP
bname meat	NMHO_OOP
bname meatball	PKQPUPPP
bname mei	VNNPNPPP
bname microwaved	TPNPNPPP
bname milk	NROOUOOO
bname milo	PUOPMPPP
bname mixed	QITPSPPP
bname momo	SMTPLPPP
bname moong	PRSPLPPP
bname moriawase	KOOPWPPP
bname mountain	OOLPVPPP
bname muffin	SJNPVPPP
bname muscat	NOWPLPPP
bname mussel	PLTPPPPP
bname mutton	PLXPLPPP
bname myoga	NUPPMPPP
bname nasi	PSOPNPPP
bname nduja	PKQPTPPP
bname neck	MOPPTPPP
bname neep	OWNPLPPP
bname no	MNPOXOOO
bname non	PPMPUPPP
bname nondairy	OMJPZPPP
bname noodle	QKTOQPPP
bname nothing	TPOPNPPP
bname nut	OFOP\\PPP
bname oat	OQNOUOOO
bname oatmeal	PINPZPPP
bname off	VOOPMPPP
bname only	YONPJPPP
bname open	WPPPJPPP
bname oreo	PKWPOPPP
bname orzo	PLOPUPPP
bname other	LPOPUPPP
bname out	TPPPMPPP
bname over	RPUPJPPP
bname oyster	PTSPJPPP
bname packed	RPTPKPPP
bname pan	LPRPSPPP
bname pancake	SKOPSPPP
bname pandan	OOVPMPPP
bname panini	PKPPUPPP
bname papad	PZNPHPPP
bname papaya	PSQPLPPP
bname paratha	PSLPQPPP
bname pasta	QKOPVPPP
bname pastry	ONNPUPPP
bname patty	UNMPQPPP
bname pav	OJOPWPPP
bname peach	OIXPPPPP
bname peda	PNWPKPPP
bname peel	HPTPUPPP
bname peeled	NOVPNPPP
bname perinaise	MVOPMPPP
bname petit	PVOPKPPP
bname pickled	NSOPQPPP
bname pita	OPMPTPPP
bname pizza	OJOPXPPP
bname plain	UPPPLPPP
bname plant	OOMOWOOO
bname plate	QPOP\\NHO
bname platter	MOMPWPPP
bname poached	NPUPMPPP
bname pod	JPPPVPPP
bname poke	PNNPTPPP
bname polenta	PSNPNPPP
bname pomegranate	PUNPMPPP
bname pork	PKUPRPPP
bname pot	POQPWNMO
bname pouch	PPPPUPLP
bname pounded	TSLPMPPP
bname pre	MPLPWPPP
bname promite	PUNPMPPP
bname prosciutto	PNVPLPPP
bname protein	KONPYPPP
bname provolone	PJRPSPPP
bname pu	NUOPNPPP
bname puerto	OONPUPPP
bname puff	OMQPSPPP
bname pulled	SMSPMPPP
bname pure	WOOPLPPP
bname puree	NOOPTPPP
bname purple	OXLPMPPP
bname quartered	PPTPLPPP
bname quartersugar	NPWPLPPP
bname ragu	PJSPRPPP
bname ramen	OKPPVPPP
bname ramyeon	PKUPPPPP
bname ranch	PTKPRPPP
bname raw	POSPNPPP
bname real	VMOPNPPP
bname reduced	TPPPLPPP
bname regular	MPVPJQSP
bname rendang	PTTPIPPP
bname restaurant	TOIPUPPP
bname rhubarb	NUQPMPPP
bname rib	OLUPQPPP
bname rice	OWMOPOOO
bname rigatoni	PLOPVPPP
bname ring	OPPPUNNP
bname rinsed	NPUPMPPP
bname risotto	PKOPWPPP
bname roll	KMQPXPPP
bname romaine	UPPPKPPP
bname s	VMPPNPPP
bname saffron	TRMPMPPP
bname salad	OOLPVPPP
bname saltine	PTMPOPPP
bname salty	NTUPJPPP
bname sandwich	RJNPWPPP
bname sauce	ROLOTPPP
bname sauerkraut	NWMPOPPP
bname sauteed	RVKPNPPP
bname scallion	PNOPTPPP
bname scooped	RNWPJPPP
bname sea	PKPPVPPP
bname seed	NJSPUPPP
bname separately	UPPPLPPP
bname set	KONPYPPP
bname shaped	NNNPVPPP
bname shaved	OQSPMPPP
bname shell	LPSPRPPP
bname shelled	NPVPMPPP
bname shihlin	UOPPLPPP
bname shot	OPPPVMOP
bname shredded	OSTPKPPP
bname simmered	YOOPJPPP
bname sixinch	PPOPMNVP
bname skewer	TOPPMPPP
bname skillet	NPMPUPPP
bname skin	IOUPTPPP
bname skinless	KOPUQPPP
bname skinon	PPJRUPPP
bname sliced	RQTPIPPP
bname slimfast	PPMPTPPP
bname slow	YNNPLPPP
bname small	OROOJRUO
bname smashed	PUPPKPPP
bname smoothy	PKOPVPPP
bname soaked	POVPJPPP
bname sofrito	NNVPNPPP
bname soft	QJVPOPPP
bname some	UNPPNPPP
bname soup	TIRPQPPP
bname special	JONPYPPP
bname spice	QLSPPPPP
bname spicy	ONSPPPPP
bname splash	PPPPJWPP
bname split	NMPPVPPP
bname sponge	OOTPNPPP
bname spring	NMSPSPPP
bname steamed	PRSPLPPP
bname steeped	VPNPMPPP
bname stew	PNNPTPPP
bname still	WPMPLPPP
bname stir	UPPPLPPP
bname stirfry	USMPKPPP
bname stuffed	WLLPRPPP
bname style	LPPPUPPP
bname sub	SJOPUPPP
bname submarine	OOMPVPPP
bname sugar	OSOOPPPP
bname sugarfree	KSPQSPPP
bname summer	SSRPIPPP
bname super	MVNPOPPP
bname supper	TPPPLPPP
bname sweetened	QNKPWPPP
bname swiss	SNLPTPPP
bname taco	OOMPTPPP
bname tagliatelle	PJPPVPPP
bname tahini	PVLPNPPP
bname tajin	OUOPMPPP
bname tall	NPOPMRUP
bname taro	PPUPLPPP
bname tart	LPOPUPPP
bname teh	PSOPNPPP
bname tempeh	PLUPPPPP
bname tenderstem	PTMPOPPP
bname that	XPMPMPPP
bname thick	TPLPUONO
bname thickened	UPOPLPPP
bname thin	NORPVOMO
bname thum	PTOPMPPP
bname tiny	VPNPLORP
bname toasted	PNVPMPPP
bname toasty	ONOPUPPP
bname toffee	ONUPNPPP
bname tomato	OMOOWOOP
bname tonic	PISPUPPP
bname top	LPOPVPPP
bname topping	KMOPYPPP
bname torn	NOXPKPPP
bname trimmed	OPUPLPPP
bname turf	MPPPTPPP
bname turmeric	POUPLPPP
bname type	JPOPWPPP
bname udon	PIPPWPPP
bname ume	PPUPLPPP
bname uncooked	LPVPOPPP
bname up	NOMPWPPP
bname usual	VONPMPPP
bname vanilla	LPSPSPPP
bname vegan	ONLPWPPP
bname vegetable	QMLPWPPP
bname vegetarian	QSKPRPPP
bname vermicelli	PIPPXPPP
bname vinaigrette	OTPPLPPP
bname waffle	SKNPUPPP
bname was	VPPPJPPP
bname watermelon	PSUPIPPP
bname wheat	MOPOVOPP
bname which	UPOPMPPP
bname while	UPPPLPPP
bname whipped	MSMOVOOP
bname whiskey	PNTPOPPP
bname white	NOOOVOOO
bname whole	NOSOTLQO
bname wholemeal	OOQOSOOO
bname wiv	UNOPNPPP
bname wrap	PKMPYPPP
bname wth	UNOPMPPP
bname yoajung	TOPPMPPP
bname zero	PPKPUPPP
bname zi	TNNPPPPP
bname \u4ed4\u7fc5	NOOPTPPP
bname \u5634\u8fb9\u8089	PTNPNPPP
bname \u62cc\u996d	PUPPKPPP
bname \u70eb\u9752\u83dc	PVLPNPPP
bname \u8d70	UOOPMPPP
bname \u8d70\u8471	LOOWNPPP
bname \u91cc	XNNPLPPP
bname \u98df\u3079\u3061\u3083\u3063\u305f	UOPPLPPP
bname \u98df\u5497	UOOPMPPP
bpart #02	OONPVQLQ
bpart #exactg	RPOPOMRR
bpart #unitbowl	OPOPPPKW
bpart #unitcan	OPOPPPWK
bpart #unitcup	OPOPPTSL
bpart #unitpiece	PPOPPNIZ
bpart #unitpump	PPPPOUMO
bpart #unitscoop	PPOPPNWL
bpart #unitsquare	PPPPPPTM
bpart #unitteaspoon	NPPPPTPP
bpart #w0half	ROPOQQLR
bpart #w1	[POPMMMP
bpart almond	PJVPQPPP
bpart ambra	OOTPNPPP
bpart artichoke	NOXPLPPP
bpart at	VPMPNPPP
bpart avocado	PNTPNPPP
bpart bacon	PMVPNPPP
bpart baguette	PRUPIPPP
bpart baked	XOKPNPPP
bpart balsamic	PLYPLPPP
bpart bamboo	MOXPLPPP
bpart banana	ONQPRPPP
bpart barista	LPTPPPPP
bpart batter	UOKPQPPP
bpart bechamel	PNUPMPPP
bpart been	JPVPOPPP
bpart between	XPOPIPPP
bpart bhaat	PNVPMPPP
bpart big	MPQPMOUR
bpart bit	LPOPWPPO
bpart bitter	PPTPMPPP
bpart blanket	OPNPSPPP
bpart boiled	QOOPRPPP
bpart bowl	OPNPWNOO
bpart bread	OTHPUPPP
bpart broth	OMNPWPPP
bpart brown	ONSPRPPP
bpart bun	PPOLVPPP
bpart burdock	NOWPLPPP
bpart butter	OOWPLPPP
bpart carrot	PMUPOPPP
bpart celery	PNVPMPPP
bpart chaa	PSMPPPPP
bpart chana	OOSPPPPP
bpart cheddar	PQSPMPPP
bpart chee	PPMPTPPP
bpart cheese	OSQOOPPP
bpart cheong	OPMPTPPP
bpart cherry	POJPXPPP
bpart chicken	PNNPUPPP
bpart chickpea	PUNPMPPP
bpart chili	PMSPQPPP
bpart chinese	ONTPOPPP
bpart chipotle	PLXPMPPP
bpart chocolate	PNNPUPPP
bpart chutney	PNVPLPPP
bpart clove	PPUPLPPP
bpart coated	VPMPNPPP
bpart coffee	ONVPNPPP
bpart cooked	WPLPNPPP
bpart cranberry	POTPNPPP
bpart crazy	MOWPNPPP
bpart crispy	LOXPMPPP
bpart custard	PQLPSPPP
bpart cut	MPRPRPPP
bpart dashi	LOVPPPPP
bpart day	JPVPPPPP
bpart degree	LPOPVPPP
bpart didnt	UPMPOPPP
bpart diet	PMTPOPPP
bpart dill	POVPLPPP
bpart drained	NPUPNPPP
bpart dressing	RPIPUPPP
bpart dried	OMYOMPPP
bpart egg	OMWOPOOO
bpart energy	PPOPPRJW
bpart extra	TRLPOPPP
bpart filling	ZONPJPPP
bpart fish	RTJPOPPP
bpart fishcake	PNUPNPPP
bpart flake	PPLPTPPP
bpart flavored	[PIPMPPP
bpart flaxseed	PSQPLPPP
bpart fritter	OPLPUPPP
bpart frozen	MONPVPPP
bpart ganach	LPPPTPPP
bpart garlic	PMRPQPPP
bpart ghee	PPTPMPPP
bpart gizzard	PPUPLPPP
bpart glass	PKXPNPPP
bpart goji	PPUPKPPP
bpart granola	PMUPOPPP
bpart grape	PNUPMPPP
bpart grated	MLYPOPPP
bpart gravy	PNOPTPPP
bpart green	OMUOQOPO
bpart honey	OOVPKPPP
bpart hot	LK[OPPPP
bpart ice	OMLPXPPP
bpart icecream	OPLPUPPP
bpart iced	MQXRHPPP
bpart inside	XOOPKPPP
bpart intestine	OPWPKPPP
bpart into	HPPPYPPP
bpart juice	UPJPQPPP
bpart kind	XPOPIPPP
bpart large	PPMPNOQV
bpart latte	PUIPSPPP
bpart layer	UPOPKPPP
bpart leaf	NPQPRPPP
bpart leftover	TPLPPPPP
bpart lettuce	PNXPLPPP
bpart long	NNUPPPPP
bpart lotus	PPTPMPPP
bpart lou	PPMPSPPP
bpart lowsugar	OPLPVPPP
bpart m	UNRPKPPP
bpart masala	ORKPTPPP
bpart merah	PPMPTPPP
bpart mini	PPTPNNPP
bpart mint	POUPMPPP
bpart minus	UONPNPPP
bpart mix	LPOPVPPP
bpart mixed	WPLPNPPP
bpart new	PJVPPPPP
bpart no	]OMOIOOO
bpart noryangjin	VPLPNPPP
bpart oil	OONPTPPP
bpart old	JPSPTPPP
bpart olive	PLYPLPPP
bpart onion	ONUPMPPP
bpart only	IPOPYPPP
bpart over	TONPOPPP
bpart passionfruit	POUPLPPP
bpart paste	NPMPVPPP
bpart pate	PPTPLPPP
bpart patty	RPIPUPPP
bpart peach	PNNPTPPP
bpart pepper	NMSOTPPP
bpart perilla	NOVPMPPP
bpart pesto	POVPKPPP
bpart pickle	PPUPLPPP
bpart pickled	NI[POPPP
bpart pie	PPLPUPPP
bpart pig	NOUPNPPP
bpart pineapple	PLZPJPPP
bpart pistachio	POSPNPPP
bpart pita	POUPMPPP
bpart pork	PRGPWPPP
bpart potato	OOSPOPPP
bpart powder	OPLPUPPP
bpart purple	MOUPOPPP
bpart quinoa	PNUPNPPP
bpart ragu	PPMPSPPP
bpart red	NNSPRPPP
bpart regular	PPTPONNR
bpart remoulade	LOWPMPPP
bpart removed	LPPPTPPP
bpart ribbon	NPMPVPPP
bpart rinsed	NPUPNPPP
bpart rm	TPMPOPPP
bpart roll	OPKPVPPP
bpart rolled	UONPOPPP
bpart rutabaga	OOUPMPPP
bpart rye	POSPOPPP
bpart sage	OOVPMPPP
bpart sago	OPVPKPPP
bpart salt	OOLPVPPP
bpart salted	NNVPOPPP
bpart salty	OPMPUPPP
bpart sambal	PMVPMPPP
bpart sauce	QOKPWPPP
bpart sauerkraut	OLWPNPPP
bpart seaweed	PNUPNPPP
bpart seed	OOGPZPPP
bpart sev	PMXPKPPP
bpart shank	OPMPTPPP
bpart shot	PPOPUONP
bpart shredded	OKWPOPPP
bpart side	WRMPPLOO
bpart simmered	WPMPLPPP
bpart sixinch	OPNPPOWO
bpart skin	LPMPXPPP
bpart skinless	OOLVOPPP
bpart skinon	PPUPKPPP
bpart slice	PPNPXMNO
bpart slow	VONPNPPP
bpart small	NNPPPOMY
bpart soaked	VPLPNPPP
bpart soup	TOJPTPPP
bpart special	MPUPOPPP
bpart spinach	PNXPKPPP
bpart steamed	NLXPOPPP
bpart stew	PPLPTPPP
bpart strawberry	PMXPKPPP
bpart strip	OPNPUPOO
bpart stuffing	SPRPJPPP
bpart style	MPOPTPPP
bpart sweet	MKXOROOO
bpart sweetened	UPLPPPPP
bpart syrup	OOKPXPPP
bpart tartare	ONUPOPPP
bpart tau	PLUPOPPP
bpart temperature	LPPPTPPP
bpart thai	NOTPOPPP
bpart thick	MO\\PLMOP
bpart thin	NOWPNOOO
bpart toast	PQMPRPPP
bpart topped	XOKPNPPP
bpart torn	RPKPSPPP
bpart tteok	ONWPLPPP
bpart udon	POTPMPPP
bpart under	TPOPNPPP
bpart vegetable	POUPLPPP
bpart vermicelli	POWPKPPP
bpart vibe	MPMPWPPP
bpart vinaigrette	PPLPTPPP
bpart washed	LPUPPPPP
bpart weight	UPOPLPPP
bpart wheat	PPUPLPPP
bpart whipped	NNWONPPP
bpart white	NMRPTPPP
bpart whole	OMTPKRSO
bpart wine	OOLPWPPP
bpart wing	OOMPTPPP
bpart without	VONPNPPP
bpart wonton	PQLPTPPP
bpart wrapped	TPOPNPPP
bpart y	VPLPNPPP
bpart yogurt	PNSPPPPP
bpart \u5206	PPLPUPPP
bpart \u5473	MPKPXPPP
bpart \u73cd\u73e0	PSNPPPPP
bpart \u8150\u76ae	OPTPMPPP
bpart \u9985	VONPMPPP
bpart \ub9db	OPLPUPPP
btalk #0000	VNOPOOOO
btalk #01	WOOOOOOP
btalk #02	ZNOOOMOP
btalk #03	[NOOOLNP
btalk #04	\\MPONLPO
btalk #05	aJNMMMMS
btalk #exactg	NOOOPSOR
btalk #exactkg	VPPPPNNO
btalk #exactoz	OPPPPNTP
btalk #unitbasket	UPPPPMOO
btalk #unitglass	NPPPPSOP
btalk #unitpiece	POPPPPSO
btalk #w0quarter	XPOPPLOO
btalk #w0shared	KPPPPXNP
btalk #w0split	JPPPPVNR
btalk #w0three	SPOPPNVK
btalk #w0two	NPPPPPTO
btalk #w2	TMNOOUON
btalk #w2size	MNOOPSTP
btalk #w5	VOOOOPOO
btalk a	SNOONRQO
btalk added	JPOXOPPP
btalk almond	KWOPOPPP
btalk anchovy	NPNTPPPP
btalk apple	VPLOPPPP
btalk arugula	LRSPPPPP
btalk aunitbit	TPPPPONP
btalk aunitbite	MPPPPSRO
btalk aunitbox	VPPPPOKP
btalk aunitcup	LOPOPQSQ
btalk aunitfootlong	NWPPPKPP
btalk aunitpinch	YPPPPHPP
btalk aunitportion	PPPPPLUP
btalk aunitside	UPPPPONO
btalk aunitslice	JOPOPTUO
btalk aunitstick	VPPPPMNO
btalk aunitteaspoon	MPPPPTOP
btalk banana	URMONOPP
btalk bar	ZOOPLONP
btalk bean	VKQOOOPP
btalk belgian	KQTPPPPP
btalk big	VIOPPOTP
btalk birthday	VJPPPPPP
btalk biryani	UKPPPPPP
btalk biscoff	LPTPPPPP
btalk blue	PPLTPPPP
btalk bone	MQOTPPPP
btalk bowl	QNOOLVRO
btalk box	UOPPMPOP
btalk bread	ULSPMPPP
btalk breakfast	SPPPNOPP
btalk brioch	MXKPPPPP
btalk broth	POOTOPPP
btalk brussel	ULOPPPPP
btalk bry	JURPPPPP
btalk bun	MONYMPPP
btalk burger	UKQPOPPP
btalk burrito	UKPPPPPP
btalk butter	TQMSLPPP
btalk cabbage	TGVPPPPP
btalk cake	VOOONPPP
btalk caramel	UJPRPPPP
btalk casserole	KRSPPPPP
btalk chai	LWNPPPPP
btalk champagne	NQROPPPP
btalk cheese	RNPVKPPP
btalk cherry	VPLOOPPP
btalk cheshire	SMOPPPPP
btalk chestnut	LTQPPPPP
btalk chicken	MVSOLPPP
btalk chinese	TPLPPPPP
btalk cilantro	LRKWPPPP
btalk coffee	WQMMOPPP
btalk condensed	OLVPPPPP
btalk cooky	UPONOPPP
btalk cottage	LWNPPPPP
btalk crepe	LQWONPPP
btalk crisp	TOPPOPPP
btalk crumble	VMNPOPPP
btalk crust	KPPWOPPP
btalk cucumber	KVPOOPPP
btalk curry	SLRQOPPP
btalk date	VKPOPPPP
btalk day	POSONPPP
btalk degree	SPOPOPPP
btalk diced	MTPPPPPP
btalk diet	WISOOPPP
btalk dip	TOOPNPPP
btalk dosa	LUPPPPPP
btalk dressing	KOTTNPPP
btalk drink	SPPQMPPP
btalk dry	OYIPOPPP
btalk e	VOMOOPOP
btalk edamame	NUNPPPPP
btalk egg	UNPQMPPP
btalk eggnog	JVPPPPPP
btalk energy	RNOOONOU
btalk extra	WOLPOPPP
btalk fat	PNPVMPPP
btalk fiber	TLPPPPPP
btalk figure	VQOONOOO
btalk fish	VOLOPPPP
btalk free	WMOPOPPP
btalk frijole	JPVPPPPP
btalk fruit	XLOOOPPP
btalk garlic	VITOOPPP
btalk ghee	OKUQPPPP
btalk gingerbread	KUPPPPPP
btalk goat	PLVONPPP
btalk greek	JSSPPPPP
btalk green	YPKONOOP
btalk grilled	JYOPOPPP
btalk half	TLPPPPPP
btalk hollandaise	LMWOPPPP
btalk hot	YMNOMPPP
btalk iced	KTRPPPPP
btalk inch	QPPPOPPP
btalk instant	KUQPOPPP
btalk into	SPNPPPPP
btalk item	JPPPPWPP
btalk jalapeno	LOOUPPPP
btalk jam	YNNMOPPP
btalk jar	VPPPPPKP
btalk jeon	TLPPPPPP
btalk juice	UMMROPPP
btalk karak	ULPPPPPP
btalk kcal	WNOLOPPP
btalk kimchi	UMNPPPPP
btalk lane	WONONPPP
btalk lard	KSRQPPPP
btalk large	MPOPPNVP
btalk leaf	VROPNNMP
btalk lemon	ZJNOPPPP
btalk lemonade	SKTPOPPP
btalk lentil	NUNPPPPP
btalk lettuce	QJWPPPPP
btalk life	ULOPPPPP
btalk light	YKNPOPPP
btalk lime	VIRPPPPP
btalk little	VPPPPMNP
btalk marinara	OULPPPPP
btalk mash	LPUPPPPP
btalk mayonnaise	PMNVOPPP
btalk meal	YOOPKPPP
btalk milk	UJUQLPPP
btalk min	WNNONPPP
btalk mince	UNPNPPPP
btalk minced	LPUPPPPP
btalk minestrone	KUPPPPPP
btalk mini	HWQPPOQP
btalk moong	MOTPPPPP
btalk muesli	LTPPPPPP
btalk munchy	UKPPPPPP
btalk nasi	LVNPPPPP
btalk no	XOOOMOOO
btalk nutella	MWMPPPPP
btalk oil	QLQVLPPP
btalk olive	RSITOPPP
btalk order	SPPPPOPP
btalk p	ROOPPPPP
btalk pad	XIOPPPPP
btalk papaya	LQSPPPPP
btalk parmesan	NUNOPPPP
btalk parsley	NOTPPPPP
btalk payday	TNPPOPPP
btalk pepper	TPNPNPPP
btalk pickle	SMLTPPPP
btalk pie	WKOOPPPP
btalk piece	MOOPOSSP
btalk pig	MSNRPPPP
btalk pita	LPOVOPPP
btalk popcorn	LUPPPPPP
btalk pork	NSSONPPP
btalk port	UKPPPPPP
btalk portion	LPPPPPUP
btalk potato	VMUNLPPP
btalk prosciutto	NSOPPPPP
btalk protein	SULOMPPP
btalk quinoa	NVNPOPPP
btalk ratatouille	LUOPPPPP
btalk restaurant	VOPPLPPP
btalk rice	QORTLPOP
btalk ripe	WKPPOPPP
btalk risotto	KVOPPPPP
btalk roll	SQPPLPPP
btalk salt	[INOOPPP
btalk sandwich	SRNONPPP
btalk sauce	QNSSKPPP
btalk scoop	MPPPOPUP
btalk sea	XLQNOPPP
btalk set	VMPPNPPP
btalk shaped	VLOPPPPP
btalk shell	JPOWPPPP
btalk shrimp	KVQOPPPP
btalk skin	LPPVNPPP
btalk slice	HOOPOVUP
btalk small	LSPPPRNR
btalk soaked	UKPPPPPP
btalk sour	PSLSOPPP
btalk spiced	TKRPPPPP
btalk spicy	MORTOPPP
btalk spinach	PSOPNPPP
btalk st	VNOPNPPP
btalk star	WMOPNPPP
btalk steamed	KUQPPPPP
btalk sticky	PLVPPPPP
btalk still	TPNPOPPP
btalk store	YLOOOPOP
btalk strawberry	NVLPPPPP
btalk strong	VLOPNPPP
btalk stuffed	JVPPPPPP
btalk style	UNOPNPPP
btalk sugar	VFRTNPPP
btalk tau	OUNPOPPP
btalk tea	UPNOOPPP
btalk th	VMOOPPPP
btalk tin	VPOPOPNP
btalk tip	UNOPOPPP
btalk tofu	RRNOOPPP
btalk tomato	MPTPOPPP
btalk topping	HRTULPPP
btalk touch	VPPPOLPP
btalk trifle	ULOPPPPP
btalk tulsi	MPSPPPPP
btalk tuna	LOXNPPPP
btalk up	VOPPLPPP
btalk vanilla	SNRPMPPP
btalk vegan	JSTPPPPP
btalk vegetable	LTSONPPP
btalk water	SOQONPPP
btalk watermelon	LRRPPPPP
btalk white	OQSPMPPP
btalk wine	WNONOPPP
btalk wing	UMOPPPPP
btalk \u5976	NPPSPPPP
btalk \u9999	LPPTPPPP
bundefined #0/003/4	SRPPPLPP
bundefined #unitfinger	OUPPPKPP
bundefined #unitpot	PUPPPKPP
bundefined #unittablespoon	PNPPPTOP
bundefined #w0a	NLPPPVPP
bundefined 5	TLPPPPPP
bundefined amul	LTPPPPPP
bundefined aunitside	TPPPPLPP
bundefined avocado	TLPPPPPP
bundefined b	VJPPPPPP
bundefined banana	LTPPPPPP
bundefined benedict	TLPPPPPP
bundefined bfast	UKPPPPPP
bundefined blood	TLPPPPPP
bundefined brandy	UKPPPPPP
bundefined burnt	UKPPPPPP
bundefined canned	OQPPPPPP
bundefined celestial	KUPPPPPP
bundefined cereal	LTPPPPPP
bundefined champagne	VJPPPPPP
bundefined cherry	SMPPPPPP
bundefined chippy	KUPPPPPP
bundefined club	KVPPPPPP
bundefined cold	MTPPPPPP
bundefined combo	KUPPPPPP
bundefined compose	LTPPPPPP
bundefined costa	VKPPPPPP
bundefined costco	TLPPPPPP
bundefined crabby	TLPPPPPP
bundefined crispy	KVPPPPPP
bundefined cu	LUPPPPPP
bundefined cutting	SMPPPPPP
bundefined dabba	WIPPPPPP
bundefined day	SMPPPPPP
bundefined dessert	TLPPPPPP
bundefined dinner	VKPPPPPP
bundefined dr	TMPPPPPP
bundefined drink	VLPPOPPP
bundefined elevense	TLPPPPPP
bundefined extra	LTPPPPPP
bundefined foam	UKPPPPPP
bundefined free	TLPPPPPP
bundefined frozen	MTPPPPPP
bundefined fry	JVPPPPPP
bundefined full	IWPPPPPP
bundefined girl	ULPPPPPP
bundefined got	SMPPPPPP
bundefined grande	MNPPPUPP
bundefined graze	LTPPPPPP
bundefined gs	GYPPPPPP
bundefined gujju	LTPPPPPP
bundefined half	TLPPPPPP
bundefined harmless	MTPPPPPP
bundefined hoesik	TLPPPPPP
bundefined hong	LUPPPPPP
bundefined ice	SMPPPPPP
bundefined innocent	KUPPPPPP
bundefined inside	JVPPPPPP
bundefined item	UOPPPLPP
bundefined jar	NVPPPLPP
bundefined jerseymike	TMPPPPPP
bundefined juice	LTPPPPPP
bundefined kena	SMPPPPPP
bundefined kind	LTPPPPPP
bundefined konbini	LTPPPPPP
bundefined layover	TLPPPPPP
bundefined leftover	UKPPPPPP
bundefined louisa	KUPPPPPP
bundefined madeleine	VJPPPPPP
bundefined manner	KUPPPPPP
bundefined marigold	JVPPPPPP
bundefined meal	ULPPPPPP
bundefined medium	NNPPPTPP
bundefined mint	TLPPPPPP
bundefined mon	TLPPPPPP
bundefined mr	UKPPPPPP
bundefined mtr	LTPPPPPP
bundefined mum	SMPPPPPP
bundefined new	TLPPPPPP
bundefined office	UKPPPPPP
bundefined old	NSPPPPPP
bundefined open	LTPPPPPP
bundefined pack	MWPPPLPP
bundefined pad	KUPPPPPP
bundefined pan	LTPPPPPP
bundefined payday	UKPPPPPP
bundefined poppy	SMPPPPPP
bundefined prof	TLPPPPPP
bundefined pudding	TLPPPPPP
bundefined quest	LTPPPPPP
bundefined random	TLPPPPPP
bundefined raw	MUOPPOPP
bundefined red	ULOPPPPP
bundefined rice	VKPPPPPP
bundefined rokeby	MSPPPPPP
bundefined roll	KUPPPPPP
bundefined saffola	LTPPPPPP
bundefined sage	TLPPPPPP
bundefined sahur	UKPPPPPP
bundefined saw	UKPPPPPP
bundefined scooped	MTPPPPPP
bundefined shady	UKPPPPPP
bundefined sheet	MUPPPNPP
bundefined short	WIPPPPPP
bundefined small	TMPPPOOP
bundefined soft	LUPPPPPP
bundefined soup	IWPPPPPP
bundefined sour	VJPPPPPP
bundefined spider	MSPPPPPP
bundefined steak	LTPPPPPP
bundefined sticky	MTPPPPPP
bundefined strawberry	LTPPPPPP
bundefined subway	MTPPPPPP
bundefined surf	LTPPPPPP
bundefined sweet	TMPPPPPP
bundefined tall	NOPPPUPP
bundefined tea	UKPPPPPP
bundefined trip	LTPPPPPP
bundefined twining	LTPPPPPP
bundefined upper	LTPPPPPP
bundefined vegetarian	LTPPPPPP
bundefined venison	NRPPPPPP
bundefined warm	JVPPPPPP
bundefined wine	SMPPPPPP
bundefined \u591c	VJPPPPPP
bundefined \u5988\u5988	UKPPPPPP
bundefined \u5c0f\u9f99\u867e	UKPPPPPP
bundefined \u663c	UKPPPPPP
bundefined \u9ed1	LTPPPPPP
bwhole #02	SPPPPJTP
bwhole #exactg	WPPPPJPP
bwhole bowl	OPOPNPKZ
bwhole plate	PPPPNPKW
bwhole platter	TPOPNPPP
cabsent name  	NNNPVROO
cabsent name  and	PIN]MQPP
cabsent name  comma	VMPQLQRM
cabsent part comma 	TPPONPPP
cafter name  	ZYLOBQSL
cafter name  and	M\\HOMSSM
cafter name  colon	NNXOMMTN
cafter name  comma	XYINJPPN
cafter name  in	WONPNNPP
cafter name  line	N_HOMORN
cafter name  madewith	PFZPPPPP
cafter name  on	YMQONOOO
cafter name  stop	SXLONPNO
cafter name  with	LaJOLPNO
cafter name and and	N[LONOOO
cafter name colon colon	PXIPPPPP
cafter name colon comma	PSMPPPPP
cafter name comma 	XNPOMNPO
cafter name comma comma	NeCNLVMN
cafter name comma stop	OTNPOROO
cafter name line line	PYKONROO
cafter name stop 	WOOPNNQO
cafter name stop comma	NUMPPROP
cafter name stop line	YMOPONOP
cafter name stop stop	NYNONPOO
cafter name with with	OYJPOPPP
cafter part  	RD]PMQPO
cafter part  line	MVOPOPPP
cafter part colon 	PKVPPPPP
cafter part colon colon	PJVPPPPP
cafter part colon comma	N?cPPPPP
cafter part with 	POOPOPUN
cafter part with comma	RRLPPQOP
cbefore name  	KgINJQNN
cbefore name  and	On@NJONN
cbefore name  colon	P;fPOPPP
cbefore name  comma	ObLNKNNN
cbefore name  in	RWKPONPP
cbefore name  line	NeEOMNOO
cbefore name  madewith	Q8hPOPPP
cbefore name  stop	Q_EONNOO
cbefore name  with	PVTNLNNO
cbefore name and and	MdBPOPPP
cbefore name and comma	PTLPPPPP
cbefore name and with	NZIPPPPP
cbefore name colon colon	OXJPPPPP
cbefore name colon comma	P[HPOPPP
cbefore name comma and	QaFOMNOO
cbefore name comma comma	Pl=OLOOO
cbefore name comma stop	NWNPOOPP
cbefore name comma with	RSMPOPPP
cbefore name in with	PVKPPPPP
cbefore name line line	Nh?ONOOO
cbefore name on line	OUMPOPPP
cbefore name on with	NWMPOPPP
cbefore name stop and	JbIONPOP
cbefore name stop comma	O]FPOPPP
cbefore name stop stop	O^EPOPPP
cbefore name stop with	PULPPPPP
cbefore name with 	O\\HPNPPP
cbefore name with and	RbDOLPOO
cbefore name with comma	SYIONOOO
cbefore part  	PE]POPPP
cbefore part  and	NF^POPPP
cbefore part  line	PUNPNPPP
cbefore part  with	OWLPOPPP
cbefore part colon 	PB^PPPPP
cbefore part colon and	OIXPOPPP
cbefore part colon comma	P9jPOOPP
cbefore part colon in	PLTPPPPP
cbefore part colon line	PF\\PPPPP
cbefore part colon stop	K_GPOPPP
cbefore part colon with	PLTPPPPP
cbefore part comma 	OIYPOPPP
cbefore part comma and	PHXPPPPP
cbefore part comma in	OKVPOPPP
cbefore part comma on	PLTPPPPP
cbefore part comma with	NTOPOPPP
cbefore part in with	OUMPPPPP
cbefore part line line	QE[PPPPP
cbefore part madewith 	PHXPPPPP
cbefore part madewith and	P:gPPPPP
cbefore part madewith comma	QE[POPPP
cbefore part madewith in	PJVPPPPP
cbefore part madewith on	PHXPPPPP
cbefore part madewith stop	PTLPPPPP
cbefore part on and	PKUPPPPP
cbefore part with 	OI[POPOP
cbefore part with and	MJ\\POPPP
cbefore part with comma	NYMONPOO
cbefore part with in	PJVPPPPP
cbefore part with line	PZGPPPPP
cbefore part with on	PNRPPPPP
cbefore part with stop	PULPPPPP
cbefore undefined undefined 	PfIMJONM
cbefore undefined undefined and	MWNPOPPP
cbefore undefined undefined colon	M\\JOOPPP
cbefore undefined undefined comma	GcKONQOO
cbefore undefined undefined on	RWMONOOO
cbefore undefined undefined stop	GdLOMOOO
cbefore undefined undefined with	VUKONOOO
cname name  	LOMIjISI
cname name  and	OOCMgTKM
cname name  colon	N?\`MXOQL
cname name  comma	PKUL^KQJ
cname name  in	cFPNRKMN
cname name  line	SYKNKWKM
cname name  madewith	I:qNNULN
cname name  on	\\KINZMMN
cname name  stop	UOMNSOQM
cname name  with	LZQLQUKL
cname name and 	P@JOmMIS
cname name and and	TTKONQPO
cname name and colon	PPPPPOJX
cname name and comma	^NJOIOKW
cname name and in	YLKOROPO
cname name and on	[OJPNOOP
cname name and with	RYKOLQOO
cname name colon 	NPJOXNTO
cname name colon and	OWOPLPPP
cname name colon colon	PUKPNQRN
cname name colon comma	L\\LOMQPO
cname name colon with	NWNPNPPP
cname name comma 	JDKMjF_K
cname name comma and	KZIOSVMO
cname name comma colon	NONPRG_M
cname name comma comma	Jq>ND]KM
cname name comma in	UMNORPOP
cname name comma on	VNKOUOOO
cname name comma with	LTKOYPOO
cname name in 	IIQP_POP
cname name line 	MDINiIXN
cname name line and	OKNOZPOO
cname name line colon	OPPPPJUS
cname name line comma	OPSPMLPV
cname name line line	MhCNITMN
cname name line with	NPKPYPPP
cname name on 	LJLO^ROO
cname name on comma	OLZPKPPP
cname name on with	K\\HPPQPP
cname name stop 	MCLOiLRM
cname name stop and	PPMOSRQO
cname name stop colon	OOQPPKYO
cname name stop comma	QZJOKQRO
cname name stop in	XLNPOPPP
cname name stop line	UPPPPMOP
cname name stop stop	McGOKQOO
cname name stop with	N\\JOOPOP
cname name with 	SBFNlNHU
cname name with and	NnDNCRON
cname name with comma	\\TKOIOKT
cname name with in	WNOPMPPP
cname name with on	[RMOLNNO
cname name with with	PQKPTPPP
cpart part  	NFYM]KON
cpart part  and	LIYOWOOO
cpart part  colon	PVJPPPPP
cpart part  comma	PPRPLONT
cpart part  in	ZMPPLNPP
cpart part  line	O[GONTOO
cpart part  on	RLPORQOP
cpart part  with	NbEOLQOO
cpart part colon 	NETN_NPN
cpart part colon and	LKZOQPPP
cpart part colon comma	J?nOKRNN
cpart part colon in	MLXPNQPP
cpart part colon line	O@dPNPPP
cpart part colon stop	JTROLNST
cpart part colon with	NKZPNPPP
cpart part comma 	KHKNiOMO
cpart part comma and	IG^OTPOO
cpart part comma comma	QJ^PELSS
cpart part comma in	PJ\\ONNOO
cpart part comma on	PG^POLPP
cpart part comma with	NFdOKOOO
cpart part in 	PJLO]OOP
cpart part in and	SEbPINPP
cpart part in comma	QQQPNNJW
cpart part in with	MVNPNRPP
cpart part line 	OPLPVPPP
cpart part line line	OE]POPPP
cpart part madewith 	LGRO^PMQ
cpart part madewith and	O>oOHNOO
cpart part madewith comma	QIZOMPNR
cpart part madewith in	LNRPOTPP
cpart part madewith line	PWJPPPPP
cpart part madewith on	SLZPKNOP
cpart part madewith with	NXIPOQPP
cpart part on 	QNEP]PPP
cpart part on and	PKVPPPPP
cpart part on comma	PPPPPPKU
cpart part on in	UNMPPPPP
cpart part on with	JM\\PNPPP
cpart part stop 	QNOPTOOP
cpart part stop and	PJWPOPPP
cpart part stop comma	OJYPOPNR
cpart part stop stop	PMVPMPPP
cpart part undefined 	NNPPVNPO
cpart part undefined and	OLXPMPPP
cpart part with 	PCXM\\QKP
cpart part with and	PJfNFPNN
cpart part with comma	QPWNKPOP
cpart part with in	]JNOLQOP
cpart part with on	RLXPMPOP
cpart part with with	PXIPPPPP
ctalk name  	lGTV:IXG
ctalk name  and	ePGNGSON
ctalk name  colon	\\JXONMKO
ctalk name  comma	WMPNJK\\M
ctalk name  in	XNXNJOMN
ctalk name  line	PWLONQNP
ctalk name  madewith	OJZOOPPP
ctalk name  on	bLOOLKOO
ctalk name  stop	ULVNKKXM
ctalk name  with	OS\\MIPNN
ctalk name and 	jJLOGKD\\
ctalk name colon 	WNOONPOP
ctalk name comma 	_NMMJOQM
ctalk name comma and	QVNOJRPP
ctalk name comma in	VOOONPOO
ctalk name in 	UOPPNLTN
ctalk name line 	TOOUKPKT
ctalk name on 	WPQNMMRN
ctalk name on with	OMSPNTPP
ctalk name stop 	[NNMMNQO
ctalk name stop stop	OWLPOPPP
ctalk name with 	cMJRGNFX
ctalk name with and	OXMOMPPP
ctalk name with with	OWMPMQPP
ctalk part  	YJVWDLOP
ctalk part colon 	YHSSJPJU
ctalk part colon in	LJ[POPPP
ctalk part colon with	NNUPPPPP
ctalk part comma 	TF\`TFOMP
ctalk part comma in	KGaPOPPP
ctalk part comma with	MI^OOOPP
ctalk part in 	SPVOMOMP
ctalk part madewith 	MPXPKOQP
ctalk part on 	RLMXMPPP
ctalk part with 	[OMVFPIS
ctalk part with and	JTROORPP
ctalk part with in	NK\\OMPOO
ctalk part with with	OKXPOPPP
ctalk undefined undefined 	gPKKITIN
ctalk undefined undefined and	aOKNLOMN
ctalk undefined undefined colon	WVINMRLP
ctalk undefined undefined comma	WVJMLVKO
ctalk undefined undefined in	_RLOMKNO
ctalk undefined undefined line	URNPONOQ
ctalk undefined undefined on	YRKNLSNN
ctalk undefined undefined stop	UVKMLVMM
ctalk undefined undefined with	VVINLVMO
cundefined undefined undefined 	SXKMJYLN
cundefined undefined undefined and	VMPPONPP
cundefined undefined undefined colon	VPPPPMNO
cundefined undefined undefined in	TROPOMPP
cundefined undefined undefined on	YNOPNLOP
cundefined undefined undefined stop	XKNONROO
cundefined undefined undefined with	ZJOPOPPP
cwhole name  	WPNPKMSP
cwhole name  with	ZNNOOMOO
cwhole name and 	XNMPMPOS
cwhole name with 	PPPPOPNU
cwhole part  	SPNPOPKU
cwhole part colon 	UOOPLPNS
cwhole part comma 	NPPPOPLW
cwhole part with 	OPPPNPMW
cwhole undefined undefined 	cDOPOLOP
cwhole undefined undefined colon	WONPPPON
cwhole undefined undefined comma	\\MPPOLNO
dname   #0.003	UOOPNPOP
dname   #0.004	UPPPMPOP
dname   #0/00	POQONNWO
dname   #0/000	VPOPNPOP
dname   #01	OOOONQUO
dname   #01size	OPPPMOUP
dname   #02	NOPOPPUO
dname   #04	MOQORNUO
dname   #exact	QOOOPPUM
dname   #unit	OOPOMRVN
dname   #w0	POPONMZM
dname   #w1	NOOOPNWO
dname   #w2	RNPOPMUO
dname   #w2size	OPOPPKWP
dname   #w3	TOOOSLRO
dname   #x1	OOOPNPVP
dname   #x2	MOOPMPYO
dname   #x3	OOOPMPVP
dname   asize	SPOONMTP
dname   aunit	QOOONNYM
dname   bean()	OTPONPPP
dname   bean-)	PRPRMPPP
dname   bread()	SJKQXPOP
dname   bread(-	QQMOTPOP
dname   bread-)	PMWPLPPP
dname   cafe()	NRQOQPOP
dname   cafe(-	NNPOVPOP
dname   cafe--	OOLOZOOO
dname   cereal(-	PJPPVPPP
dname   chatter	RNROUNNN
dname   cheese()	MUPPPPPP
dname   cheese(-	OWOQJPPP
dname   cured(-	ORRPMPPP
dname   detail	QMVQOONO
dname   dish()	TFNPYPOP
dname   dish(-	TIOOXOOO
dname   dish-)	QVLOROOO
dname   dish--	OVMOROOO
dname   drink()	OWLQNPPP
dname   drink(-	OVKPRPPP
dname   egg()	OVPQLPPP
dname   egg(-	QVIPQPPP
dname   energy	POPOPPc?
dname   fat(-	PUQPKPPP
dname   fish()	SKSPPPPP
dname   fish-)	OIOPZPPP
dname   food1	UMPOTONO
dname   food2	ROSQQONO
dname   food3	RQPOSOMN
dname   fruit()	RUTNIPOP
dname   fruit(-	NUQPMPPP
dname   grain()	OUPPNOQN
dname   grain(-	QUNPNPPP
dname   grain-)	RJOPVPPP
dname   measure	SOONRNTM
dname   meat()	QMVONPOP
dname   meat(-	PMRPSPPP
dname   milk()	OYKQMPPP
dname   milk(-	PXJPPPPP
dname   potato()	TTLNOPOP
dname   potato(-	NWNOPPOP
dname   powder(-	OSLSPPPP
dname   sandwich()	TFKO]PPP
dname   sandwich(-	OEUOYPOP
dname   sandwich--	TONPQPOP
dname   sauce()	O[MQKPOP
dname   sauce(-	PXLUHPOP
dname   seller	ULROPPNO
dname   shake()	PGMP\\PPP
dname   shake(-	POLPUPPP
dname   shake-)	PSRPKPPP
dname   snack()	OSMQPPOP
dname   snack(-	OMQOTPPP
dname   snack-)	OQVPKPPP
dname   soup()	PSNRMPPP
dname   soup(-	NMRPTPPP
dname   soup--	OONPVPPP
dname   spice()	OSRQMPPP
dname   sweet()	UGTPRPOP
dname   sweet(-	PETOZPOP
dname   unknown1	RNROTONO
dname   unknown2	QPQOSONO
dname   unknown3	QOORTOMO
dname   vegetable()	N[NPKOOO
dname   vegetable(-	N[LPLPOP
dname   yogurt(-	PMOPUPPP
dname  and #01	MPPPOWNP
dname  and #w2	OOPONSTO
dname  and alcohol-)	OOOPTPPP
dname  and bread()	QUMPMPPP
dname  and bread(-	OUNPOPPP
dname  and cafe()	O[NPJPPP
dname  and cafe(-	PYNPJPPP
dname  and chatter	VQNOOOOO
dname  and cheese()	RLNPVPPP
dname  and cheese(-	PLOPUPPP
dname  and cured()	PKOPWPPP
dname  and cured(-	PKOPVPPP
dname  and detail	RRKOTOOO
dname  and dish()	OYOPJPPP
dname  and dish(-	OOMPVPPP
dname  and dish-)	OVOPNOPP
dname  and drink(-	OXMPMPPP
dname  and figure	UNPPMPPP
dname  and fish()	TJNPTPPP
dname  and food1	MSNPTOPP
dname  and food2	VLLOVOOO
dname  and food3	OTIOVPOP
dname  and fruit()	ORLPTPPP
dname  and grain(-	PTOPMPPP
dname  and grain-)	PNPPRPPP
dname  and measure	LPOPMXQO
dname  and meat()	SQLPPPPP
dname  and meat(-	PUNPMPPP
dname  and milk()	PVOPKPPP
dname  and milk(-	PUMPNPPP
dname  and nut()	NPMPVPPP
dname  and potato(-	OWNPMPPP
dname  and sandwich(-	PIOPXPPP
dname  and sauce()	ONOQUPPP
dname  and sauce(-	PJNRWPPP
dname  and shake()	PTPPLPPP
dname  and snack(-	PZMPKPPP
dname  and soup()	PWOPIPPP
dname  and spice()	RJNRTPPP
dname  and spice(-	PKPPUPPP
dname  and sugar()	RIORUPPP
dname  and sweet()	STMQLPPP
dname  and sweet(-	RTNPLPPP
dname  and unknown1	SRPOLPPP
dname  and unknown2	XQOOLOOO
dname  and unknown3	WPMOOOOO
dname  and vegetable()	OOLPYOOO
dname  and yogurt()	NTOPOPPP
dname  and yogurt(-	SRNPMPPP
dname  colon #01	TPOPTLNP
dname  colon #exact	OPOPQOUM
dname  colon bean()	PLVPOPPP
dname  colon bean(-	PMUPNPPP
dname  colon bread()	QLTPOPPP
dname  colon bread(-	PLWPOPPP
dname  colon cereal()	PORPOPPP
dname  colon chatter	UOROLOOO
dname  colon detail	PLWOOPOO
dname  colon dish(-	PKYPMPPP
dname  colon egg(-	PKVPOPPP
dname  colon energy	OPOPON\\J
dname  colon fish()	PMVPOPPP
dname  colon fish(-	PLUPPPPP
dname  colon fruit()	PJXPOPPP
dname  colon grain()	OKWPOPPP
dname  colon grain(-	PLVPOPPP
dname  colon measure	XPQPMMNP
dname  colon meat()	QLSPPPPP
dname  colon meat(-	PKWPOPPP
dname  colon nut(-	PMTPOPPP
dname  colon sandwich(-	PNTPOPPP
dname  colon seller	KONPYPOP
dname  colon shake()	PPMPTPPP
dname  colon soup(-	POUPMPPP
dname  colon unknown3	OMWPNPPP
dname  colon vegetable()	OMQOTPPP
dname  comma #02	IPPPOQXP
dname  comma #exact	NOOPOO]J
dname  comma #unit	QOQONMZJ
dname  comma #w0	QOPOPMVN
dname  comma #w2	SOOOONSO
dname  comma alcohol()	OI[PMPPP
dname  comma aunit	ROOONLWO
dname  comma bread()	ORROPOOO
dname  comma cafe()	PLTOROOO
dname  comma cafe(-	PJYPMPPP
dname  comma chatter	SOQOSONO
dname  comma cheese()	ONKPXPPP
dname  comma cheese(-	PPMPTPPP
dname  comma cured()	ORRPMPPP
dname  comma detail	PLSNVONO
dname  comma dish()	ORNPQPPP
dname  comma dish(-	QVOOLOOO
dname  comma drink()	ONQPRPPP
dname  comma egg(-	PUMPOPPP
dname  comma energy	OPOPOO^G
dname  comma fish(-	PWJPQPPP
dname  comma food3	OMSOTOOO
dname  comma fruit()	TKPPQPPP
dname  comma measure	TOROTJPM
dname  comma milk(-	PWLPNPPP
dname  comma nut()	NQMPTPPP
dname  comma nut(-	PJUPRPPP
dname  comma powder()	TRNPMPPP
dname  comma powder(-	PUNPOPPP
dname  comma sandwich(-	PZNPKPPP
dname  comma sauce()	WNLPOPPP
dname  comma sauce(-	QNMQTPPP
dname  comma snack()	SVMPKPPP
dname  comma soup()	USKPNPPP
dname  comma spice()	OMOPVPPP
dname  comma sugar(-	RJPPUPPP
dname  comma sweet()	QLQPTOPP
dname  comma sweet(-	O[MPJPPP
dname  comma unknown1	NOPOVOOO
dname  comma unknown2	RNXOLOOO
dname  comma unknown3	SVPOLOOO
dname  comma vegetable()	ROKOWPOO
dname  comma vegetable(-	OVNPNPOP
dname  comma yogurt(-	PXKPNPPP
dname  in #unit	TPPPPONO
dname  in #w1	VPPPPLOP
dname  in a	XPPPOIPP
dname  in alcohol()	WMNPOPPP
dname  in aunit	UPPPPOMO
dname  in cafe(-	OYJPOPPP
dname  in chatter	QOVOMPOO
dname  in cured()	OULPPPPP
dname  in drink()	MRUPLPPP
dname  in fat()	NMVPPPPP
dname  in food1	WNQOMPOO
dname  in food2	SOQOPPOO
dname  in food3	ZJNPNPPP
dname  in fruit()	TLMPSPPP
dname  in measure	UORPPLOP
dname  in meat()	UNKPRPPP
dname  in meat(-	OMOPUPPP
dname  in sandwich()	VPMPMPPP
dname  in sauce()	RSJPQPPP
dname  in soup()	MMXPMPPP
dname  in sweet(-	PJXPOPPP
dname  in unknown2	WPLPOPPP
dname  in unknown3	^JLONPOO
dname  line #exact	PPPPPUMO
dname  line alcohol()	PVLPOPPP
dname  line bread()	PTNPOPPP
dname  line detail	RTOPLPPP
dname  line dish(-	OWNONOOO
dname  line egg()	PVKPPPPP
dname  line grain(-	PSNPPPPP
dname  line meat()	PKVPOPPP
dname  line meat(-	PTMPPPPP
dname  line snack()	MUOPOPPP
dname  line sweet(-	OXLPOPPP
dname  line vegetable(-	PSNPPPPP
dname  madewith #exact	PPOPPTMP
dname  madewith a	LPOPOVPP
dname  madewith alcohol()	PMUPOPPP
dname  madewith bean()	PNTPOPPP
dname  madewith bean(-	PHYPOPPP
dname  madewith bread()	PKXPNPPP
dname  madewith bread(-	PPQPOPPP
dname  madewith cereal()	PNTPOPPP
dname  madewith cereal-)	PPVPJPPP
dname  madewith chatter	KPPPUPPP
dname  madewith detail	NNTOQOPP
dname  madewith drink()	RNKPVPPP
dname  madewith egg()	PJXPOPPP
dname  madewith fat()	PLNPVPPP
dname  madewith fat(-	PNMPVPPP
dname  madewith fish()	PLWPMPPP
dname  madewith food2	NMZPLOPP
dname  madewith food3	NNTPQPPP
dname  madewith fruit()	OKXPNPPP
dname  madewith grain()	PGZPOPPP
dname  madewith grain(-	PKVPOPPP
dname  madewith meat(-	PHYPOPPP
dname  madewith milk()	PMSPPPPP
dname  madewith milk(-	PKVPQOPP
dname  madewith nut()	PLVPOPPP
dname  madewith potato()	PMUPOPPP
dname  madewith sauce()	PMVPMPPP
dname  madewith sauce(-	PNNPUPPP
dname  madewith sugar()	PPVPKPPP
dname  madewith sweet()	PNWPKPPP
dname  madewith unknown3	JMZPOPPP
dname  madewith vegetable()	SJUPNPPP
dname  madewith vegetable(-	PKUPPPPP
dname  madewith yogurt()	PKWPOPPP
dname  on a	RPPPXGPP
dname  on a sandwich-)	PPVPKPPP
dname  on aunit	RPPPSLPP
dname  on chatter	VOPOMOPO
dname  on detail	TNOPPPPP
dname  on food2	XMLOQPOO
dname  on fruit()	XMKPOPPP
dname  on grain()	NUPPMPPP
dname  on measure	VOROMNOO
dname  on sauce()	ONSPOPPP
dname  on sweet()	WLLPSPPP
dname  on unknown3	XLNPOPPP
dname  on vegetable()	N[JPNPPP
dname  stop #01	RPPPTLNP
dname  stop #w0	MOOOOPZM
dname  stop #w2	POOPPNUO
dname  stop a	XPPPOHPP
dname  stop chatter	[NNOMOOO
dname  stop cured()	SJSPPPPP
dname  stop cured(-	PVLPOPPP
dname  stop detail	QNOOTPOP
dname  stop egg()	PTMPPPPP
dname  stop grain()	OLUPOQPP
dname  stop meat()	ONVPOPPP
dname  stop milk()	PLOPUPPP
dname  stop sauce(-	PLRPRPPP
dname  stop sugar()	UMPPOPPP
dname  stop sweet()	QVMPNPOP
dname  stop sweet(-	OXLPNPPP
dname  stop unknown2	XONONPOO
dname  stop unknown3	QUNONPOO
dname  with #01	OPPPPTMP
dname  with #02	LOOPPYMP
dname  with #03	NOOPPVNP
dname  with #exact	OOOPPYKO
dname  with #unit	NONOO\\LO
dname  with a	NOOONXOO
dname  with asize	NOOPPWOP
dname  with aunit	QNNOOWNO
dname  with bean()	NLVPQPPP
dname  with bread()	OVMPOPPP
dname  with cereal()	OTNPOPPP
dname  with cheese()	QTIPTPPP
dname  with cured()	PMRPSPPP
dname  with detail	PUPOPOOO
dname  with dish-)	PWNPMOPP
dname  with drink()	OI^PJPPP
dname  with drink(-	PGZPOPPP
dname  with fat()	OZGOQPPP
dname  with fish()	NMTPRPPP
dname  with fish(-	PHYPPPPP
dname  with food1	LSUOPOOO
dname  with food2	NPWOQNOO
dname  with food3	NVSOMOOO
dname  with grain()	OUJOTPPP
dname  with grain(-	PSLPRPPP
dname  with meat()	PNUPNOPP
dname  with milk()	NOWPNPPP
dname  with nut()	OQOPRPPP
dname  with potato()	PTKPQPPP
dname  with potato(-	PUMPOPPP
dname  with sandwich()	TJSPPPPP
dname  with sauce()	NVLOROPP
dname  with sauce(-	OUMOSOOO
dname  with shake()	PLVPOPPP
dname  with soup(-	PXJPOPPP
dname  with sugar()	MYLPOPPP
dname  with sweet()	TQMPPPPP
dname  with sweet--	PXOPKPPP
dname  with unknown2	RLVPNOPP
dname  with unknown3	IYSONOOO
dname  with vegetable(-	QUOONOOO
dname  with vegetable--	PUOPLPPP
dname  with yogurt()	PSNPPPPP
dname and  #02	VPPPPLOP
dname and  #exact	OPPPOOMV
dname and  #unit	NPPPPNNW
dname and  #w0	OPOPQNJZ
dname and  bean()	PLPPTPPP
dname and  cafe()	RLOPSPPP
dname and  cafe(-	PKPPUPPP
dname and  chatter	XOOOMPOO
dname and  detail	RNHOXPPP
dname and  dish()	VIOPRPPP
dname and  egg()	PMPPSPPP
dname and  energy	PPPPOPHY
dname and  food3	TMNPRPPP
dname and  grain()	UMPPQOOO
dname and  measure	SPTPROFS
dname and  potato()	TMONQPPP
dname and  soup(-	PLPPUPPP
dname and  sweet()	XMNONPPP
dname and  unknown2	VPOPLPPP
dname and  unknown3	ZKMQNPOO
dname and  vegetable()	RJOPUPPP
dname and and vegetable()	PVNPLPPP
dname and colon #exact	PPPPPOLV
dname and comma chatter	XPMPMPPP
dname and comma detail	WQLPLPPP
dname and comma measure	ROOPOSLS
dname and comma unknown1	UPPPLPPP
dname and comma unknown2	WOKPPPPP
dname and in unknown3	VMMPPPPP
dname and with sauce()	OWKPOPPP
dname and with sauce(-	OUNPOPPP
dname comma  #01	QPPPPMSP
dname comma  #02	OPPPOMVP
dname comma  #03	MPPPOPUP
dname comma  #exact	OOOOOLYN
dname comma  #unit	RPPPPMTO
dname comma  #w0	OPPPNOXL
dname comma  #w1	VPPPPPKP
dname comma  aunit	PPPPPNUN
dname comma  chatter	YOOOLPOP
dname comma  cheese()	PLPPUPPP
dname comma  dish-)	RMJPXPOP
dname comma  energy	PPPPOP[G
dname comma  fruit()	PNPPSPPP
dname comma  grain()	VNNMRPPP
dname comma  potato()	ROPMRPOP
dname comma  sugar()	PMPPSPPP
dname comma  sweet()	MMPPWPPP
dname comma  vegetable()	PNOPSPPP
dname comma and bread()	NWMPOPPP
dname comma and dish-)	PIPPXPPP
dname comma and energy	PPPPPUNN
dname comma and food1	VLOPPPPP
dname comma and fruit()	OYLPMPPP
dname comma and potato()	OUNPPPPP
dname comma and sauce()	OXNPLPPP
dname comma and sauce(-	PTNPOPPP
dname comma and sweet-)	PHPPYPPP
dname comma and unknown2	UMOPOPPP
dname comma and vegetable()	P[MPIPPP
dname comma colon #exact	PPPPPLUO
dname comma colon aunit	PPPPPKUP
dname comma comma #exact	OOPPPUNO
dname comma comma alcohol()	OVMPOPPP
dname comma comma bread()	PUMPNPPP
dname comma comma cafe()	OVMPNPPP
dname comma comma chatter	VLOPOPPP
dname comma comma cheese()	PZKPLPPP
dname comma comma cured()	RQNPPPPP
dname comma comma detail	NVMPOPPP
dname comma comma dish(-	OZLONOOO
dname comma comma drink()	OUMPOPPP
dname comma comma egg()	PSMPPPPP
dname comma comma energy	POPPPXKN
dname comma comma food2	NXNPNOPP
dname comma comma food3	PXLPMOPP
dname comma comma fruit()	O\\IPNPPP
dname comma comma grain()	PSNPOPPP
dname comma comma measure	NLOPOZOO
dname comma comma meat()	OVKPPPPP
dname comma comma meat(-	PWMOOOPO
dname comma comma milk(-	PTLPPPPP
dname comma comma nut()	PVKPOPPP
dname comma comma sandwich(-	PUNPNPPP
dname comma comma sauce()	OYKPNPPP
dname comma comma sauce(-	PWMPNPPP
dname comma comma spice()	PULPPPPP
dname comma comma sweet()	NXMPNOPP
dname comma comma sweet(-	PWMPOPPP
dname comma comma unknown3	I\\OOOOOO
dname comma comma vegetable()	O^IPKPPP
dname comma comma vegetable(-	PSNPPPPP
dname comma with dish-)	PMLPYPPP
dname comma with dish--	PKNPXPPP
dname comma with milk()	PUPPLPPP
dname comma with sauce()	OWMPMPPP
dname comma with sugar()	OUNPOPPP
dname comma with sweet--	PLOPVPPP
dname in  chatter	MPQPSPPP
dname line  #unit	PPPPPMTP
dname line  chatter	VOOPLPPP
dname line  dish-)	ONLPXPPP
dname line and dish-)	PLPPUPPP
dname line colon #unit	PPPPPLVP
dname line line #exact	OPPPPUMO
dname line line dish(-	PUNPOPPP
dname line line meat()	PTLPPPPP
dname line line milk(-	PTLPPPPP
dname line line sweet()	OSOPPPPP
dname line line sweet(-	OVNPOPPP
dname line line unknown3	MWOOOPPP
dname line line vegetable()	PULPPPPP
dname on  detail	LOOPWPPP
dname on comma chatter	NPVPMPPP
dname on with detail	LWNPPPPP
dname on with unknown3	JVPPPPPP
dname stop  #02	XPPPOLMP
dname stop  #exact	OPPPOQUM
dname stop  #w1	SPPPSPKP
dname stop  cafe()	ONPPTPPP
dname stop  chatter	YOOPJPPP
dname stop  dish-)	PNKPWPPP
dname stop  measure	LOQPRNSO
dname stop  sweet()	OOOPTPPP
dname stop and unknown2	TNOPOPPP
dname stop colon #exact	PPPPPORO
dname stop line #02	WPPPPKOP
dname stop line food3	VMNPOPPP
dname stop stop dish(-	OWMPNPPP
dname stop stop sweet()	PSOPOPPP
dname stop stop sweet(-	PWMOOOOO
dname stop stop unknown3	KXOPOPPP
dname with  #0/00	PPPPPPFZ
dname with  #exact	PPPPPQE[
dname with  #unit	QPPPPOKU
dname with  #w0	NORPPRNR
dname with  #w1	LPPPOPVP
dname with  #w2	TPPPPPMP
dname with  a	TOPPOKTP
dname with  aunit	NPPPPOMV
dname with  bean(-	PUOPLPPP
dname with  cafe()	RLPPSPPP
dname with  chatter	UOOOOPPO
dname with  cheese()	KQNSSPPP
dname with  detail	XMIOSPPP
dname with  dish()	SLOPRPPP
dname with  energy	PPPPPPHX
dname with  food1	TOOPPPPP
dname with  food2	XNNQMPPP
dname with  grain()	TMNNTPOQ
dname with  measure	QPPPXLJR
dname with  nut()	PULQNPPP
dname with  nut(-	PKOPVPPP
dname with  sauce()	NIMTYPPP
dname with  sauce(-	OKOPWPPP
dname with  sugar()	KKPUVPPP
dname with  unknown1	VOOPMPPP
dname with  unknown2	WPOPKPPP
dname with  unknown3	UKNOSPPP
dname with  vegetable()	OONPUPPP
dname with and a	JOPPPUSP
dname with and bread()	OUMPNPPP
dname with and cheese()	PVNPMPPP
dname with and detail	WSKOMOPO
dname with and dish-)	PLPPTPPP
dname with and fat()	NUOPNPPP
dname with and food2	QTOPMPPP
dname with and food3	OTPPNPPP
dname with and fruit()	OXMPLPPP
dname with and grain-)	PWPPJPPP
dname with and measure	RSOPPMOP
dname with and nut()	PVLPOPPP
dname with and sauce(-	PYKONPPP
dname with and sugar()	NXMOOPPP
dname with and sweet()	MXNPOPOP
dname with and sweet-)	PUPPKPPP
dname with and unknown3	KYOPOPPP
dname with and vegetable()	OZKPMPPP
dname with and vegetable(-	PRNPPPPP
dname with comma #unit	SPPPPPJS
dname with comma #w0	MPPPPOMY
dname with comma chatter	YOMONOOO
dname with comma detail	QPSPMPPP
dname with comma unknown1	RPSPLPPP
dname with comma unknown2	UPMPOPPP
dname with comma unknown3	XLOPOPPP
dname with comma vegetable()	PTMPOPPP
dname with in unknown3	TNNPPPPP
dpart   #02	QPOPVOJR
dpart   #exact	UPOPOMQO
dpart   #unit	OPRPOOTN
dpart   #w0	WPPPQIQO
dpart   #w1	ZPOPOKNP
dpart   alcohol()	SPLPRPPP
dpart   bean()	OPYPHPPP
dpart   bean(-	PLUPOPPP
dpart   bean-)	PSKPSPPP
dpart   bread(-	POVPLPPP
dpart   cafe()	QQINWPPP
dpart   cafe(-	PVKPOPPP
dpart   cereal()	PSVPIPPP
dpart   chatter	MPMSTPPP
dpart   cheese()	PRSPKPPP
dpart   cured-)	PPKPVPPP
dpart   detail	QKUSNPOO
dpart   dish(-	NL[PLPPP
dpart   dish-)	ONXPKPPP
dpart   drink()	SNKOTPPP
dpart   egg()	OMYPLPPP
dpart   egg-)	PPMPTPPP
dpart   energy	PPPPPPMS
dpart   fat()	PSUPIPPP
dpart   food2	TNMQROOO
dpart   food3	OPNPTPPP
dpart   fruit()	PLOPUPPP
dpart   grain()	PLSROPOP
dpart   measure	NOQOOLTS
dpart   meat()	OPNPSPPP
dpart   meat-)	OOJPWPPP
dpart   milk(-	PJZPLPPP
dpart   nut()	OMVPOPPP
dpart   other()	OMYPLPPP
dpart   sauce()	ONQQPPPP
dpart   sauce(-	PKQPUPPP
dpart   snack()	OLWPNPPP
dpart   snack-)	POMPTPPP
dpart   soup()	QNNOTPPP
dpart   soup(-	PMNPVPPP
dpart   soup-)	PPUPLPPP
dpart   spice()	NQYPHPPP
dpart   sugar()	SOLPQPPP
dpart   sweet()	OOEO^PPP
dpart   sweet-)	NOJPYPPP
dpart   unknown1	ZOLOMPOO
dpart   unknown2	KONQXPPP
dpart   unknown3	ONTNSPOO
dpart   vegetable()	NOXQLPPP
dpart   vegetable(-	PKWPOPPP
dpart   vegetable-)	PRIPUPPP
dpart  and cafe()	NXKPPPPP
dpart  and cheese(-	PLTPPPPP
dpart  and detail	MLSPUPPP
dpart  and dish()	PKVPPPPP
dpart  and food2	PMYPJPPP
dpart  and food3	NOUPNPPP
dpart  and snack-)	POKPWPPP
dpart  and spice()	POIPZPPP
dpart  and sugar()	PMVPNPPP
dpart  and vegetable()	OKTPSPPP
dpart  colon fruit()	PULPPPPP
dpart  comma chatter	WPKPOPPP
dpart  comma detail	TQMRMPPP
dpart  comma drink()	PVLOOPPP
dpart  comma potato()	PKVPPPPP
dpart  line detail	PVLPOPPP
dpart  line fat()	PUMPNPPP
dpart  line sauce()	PVKPPPPP
dpart  on grain()	OMUPOPPP
dpart  stop detail	VOMPOPPP
dpart  with a	MPPPOTPP
dpart  with drink()	PKWPNPPP
dpart  with fat()	PSMPPPPP
dpart  with food3	NNUPOPPP
dpart  with grain()	OWKPOPPP
dpart  with meat()	PMVPNPPP
dpart  with sauce()	PVKPPPPP
dpart  with sauce(-	PVLPNPPP
dpart  with sugar()	PSNPOPPP
dpart  with sugar(-	PUKPPPPP
dpart  with sweet()	PTLPPPPP
dpart  with vegetable()	OMTPPPPP
dpart colon  #w0	PPPPPPFZ
dpart colon  alcohol()	PORPOPPP
dpart colon  cafe()	OOUPMPPP
dpart colon  cheese()	PLWPMPPP
dpart colon  cured()	OMUQNPPP
dpart colon  detail	WPHOSPPP
dpart colon  dish-)	UPQPKPPP
dpart colon  egg()	RKPNUPPP
dpart colon  egg(-	POSPOPPP
dpart colon  fruit()	PLVPOPPP
dpart colon  grain()	OJOOXPOQ
dpart colon  grain(-	PKUPPPPP
dpart colon  measure	OPOPZNNN
dpart colon  meat()	RPKPSPPP
dpart colon  potato()	NLVSNPPP
dpart colon  sauce(-	PNSPOPPP
dpart colon  soup()	PPJPWPPP
dpart colon  vegetable()	OMYPKPPP
dpart colon and detail	LPWPMPPP
dpart colon colon bread()	PUKPPPPP
dpart colon colon cheese()	PLUPPPPP
dpart colon comma cafe(-	PLUPPPPP
dpart colon comma cereal()	PLTPPPPP
dpart colon comma chatter	IPWPPPPP
dpart colon comma cheese()	PIYPPPPP
dpart colon comma dish(-	PKUPPPPP
dpart colon comma drink(-	PKUPPPPP
dpart colon comma fat()	PKVPPPPP
dpart colon comma fat(-	PLTPPPPP
dpart colon comma food2	NOUPNPPP
dpart colon comma food3	OOUPNPPP
dpart colon comma fruit()	PORPPPPP
dpart colon comma grain()	PORPPPPP
dpart colon comma milk()	PKVPPPPP
dpart colon comma milk(-	PKUPPPPP
dpart colon comma nut()	PIXPPPPP
dpart colon comma sauce()	OIXPOPPP
dpart colon comma sauce(-	PHYPPPPP
dpart colon comma spice()	PKUPPPPP
dpart colon comma sugar()	PKVPPPPP
dpart colon comma sweet()	OKWPPPPP
dpart colon comma unknown3	MMXPOPPP
dpart colon comma vegetable()	PH[POPPP
dpart colon comma vegetable(-	PKUPPPPP
dpart colon comma yogurt()	PLTPPPPP
dpart colon in unknown3	LPUPPPPP
dpart colon line bread(-	PJVPPPPP
dpart colon line grain()	PKVPPPPP
dpart colon line milk(-	PNRPPPPP
dpart colon line sauce()	PMUPPPPP
dpart colon line vegetable()	PMTPPPPP
dpart colon stop #exact	PPPPPMTP
dpart colon stop chatter	OOUPOPPP
dpart colon stop detail	KPURNPPP
dpart colon stop fruit()	PTLPPPPP
dpart colon stop snack()	MTPPPPPP
dpart colon stop unknown2	KOXPOPPP
dpart colon with sweet()	OKWPPPPP
dpart comma  #unit	OPPPPRUL
dpart comma  #w0	OPOPROMT
dpart comma  #w1	YPPPMPLP
dpart comma  bean(-	PLQPSPPP
dpart comma  bread()	MMTORPPP
dpart comma  cheese()	PKYPMPPP
dpart comma  cured()	OOJSUPPP
dpart comma  detail	PNLPXPPP
dpart comma  drink()	XOKOOPPP
dpart comma  food2	NOOOVPPP
dpart comma  grain()	NIWORPOQ
dpart comma  grain(-	PLTPPPPP
dpart comma  measure	POPPXNHR
dpart comma  potato()	NMROTPPP
dpart comma  sweet()	KLXPQPPP
dpart comma  unknown2	JOQPWPPP
dpart comma  vegetable()	QNSSLPPP
dpart comma  vegetable(-	PKVPPPPP
dpart comma and chatter	MOUPOPPP
dpart comma and unknown2	KPQPUPPP
dpart comma and unknown3	MLYPOPPP
dpart comma comma #exact	OPPPPOZH
dpart comma comma #unit	PPPPPPVK
dpart comma comma chatter	ROSPMPPP
dpart comma comma detail	NO[QHPPP
dpart comma comma measure	NPTPMMNW
dpart comma comma unknown1	WPOPKPPP
dpart comma in bread()	OHZPOPPP
dpart comma in detail	PNUPOPPP
dpart comma in fat()	PSJPUPPP
dpart comma on a	VPPPPKPP
dpart comma on bread()	PLVPNPPP
dpart comma on sweet()	OLUPOPPP
dpart comma with alcohol()	OLUPPPPP
dpart comma with cafe(-	PLTPPPPP
dpart comma with fat()	OUMPOPPP
dpart comma with food3	LNZPMPPP
dpart comma with meat()	POTPMPPP
dpart comma with milk(-	OLVPPPPP
dpart comma with sauce(-	PJXPOPPP
dpart comma with unknown3	JOXPPPPP
dpart in  alcohol()	POMPTPPP
dpart in  food2	MONPWPPP
dpart in  meat()	PPKPVPPP
dpart in  sugar()	OOLPUPPP
dpart in  vegetable()	PPWPIPPP
dpart in comma #unit	PPPPPMMV
dpart line line vegetable()	PHXPPPPP
dpart madewith  #exact	PPPPPRKS
dpart madewith  bread()	OPLPVPPP
dpart madewith  chatter	NOOPUPPP
dpart madewith  fat()	POTPMPPP
dpart madewith  food2	POIPYPPP
dpart madewith  grain()	PNMPUPPP
dpart madewith  grain(-	PVJPPPPP
dpart madewith  nut()	PNSPOPPP
dpart madewith  snack()	PPUPLPPP
dpart madewith  sweet-)	PPWPJPPP
dpart madewith  unknown3	MNOPWPPP
dpart madewith  vegetable()	PKXPMPPP
dpart madewith  yogurt()	PPLPTPPP
dpart madewith and a	VPPPPKPP
dpart madewith and bread()	OPRPOPPP
dpart madewith and detail	SKTPNPPP
dpart madewith and egg()	PJVPPPPP
dpart madewith and fat()	PF\\PNPPP
dpart madewith and food2	MOWPNPPP
dpart madewith and fruit()	PJWPPPPP
dpart madewith and grain(-	PJVPPPPP
dpart madewith and milk()	PIXPPPPP
dpart madewith and milk(-	PKVPPPPP
dpart madewith and sauce()	PKWPNPPP
dpart madewith and sauce(-	PLUPOPPP
dpart madewith and sugar(-	OLVPPPPP
dpart madewith and unknown3	NOSPPPPP
dpart madewith and vegetable()	PHYPPPPP
dpart madewith and vegetable(-	PLTPPPPP
dpart madewith and yogurt()	PMTPPPPP
dpart madewith comma #exact	PPPPPPJV
dpart madewith comma #unit	PPPPPPUK
dpart madewith comma cured()	PMSPPPPP
dpart madewith comma cured(-	PLUPPPPP
dpart madewith comma egg()	PLTPPPPP
dpart madewith comma fat()	PKVPPPPP
dpart madewith comma grain()	PLVPNPPP
dpart madewith comma vegetable()	PLUPPPPP
dpart madewith comma vegetable(-	PMSPPPPP
dpart madewith in a	LPPPPTPP
dpart madewith on bread()	PKVPOPPP
dpart madewith on detail	PKXPNPPP
dpart madewith on food2	PPVPKPPP
dpart on  bread()	OPLPUPPP
dpart on  cheese()	ONOUPPPP
dpart on  detail	PPLPTPPP
dpart on  sauce()	POKPVPPP
dpart on in unknown3	UNMPPPPP
dpart on with chatter	LPUPOPPP
dpart stop  sauce()	POLPVPPP
dpart undefined and vegetable()	PLTPPPPP
dpart with  #01	UPPPPQKP
dpart with  #02	UPPPNQNO
dpart with  #05	WOOOOOOO
dpart with  #exact	OPPPPTLR
dpart with  #unit	OPOPPTJT
dpart with  #w0	PPOPPRIW
dpart with  a	PPPPPTNP
dpart with  aunit	RPPPPQJT
dpart with  bread()	MOMSTPPP
dpart with  chatter	WOQNKPPP
dpart with  cured()	POWPJPPP
dpart with  detail	YKOOOPPP
dpart with  dish()	SSIQQPPP
dpart with  dish-)	POWPKPPP
dpart with  food1	VONPNPPP
dpart with  food2	PNROTOOO
dpart with  food3	PNSORPPP
dpart with  fruit()	NPSPOPPP
dpart with  grain(-	POSPOPPP
dpart with  grain-)	PPLPUPPP
dpart with  measure	MQPPTNPQ
dpart with  meat()	SNLPSPPP
dpart with  nut(-	PKUPPPPP
dpart with  sauce()	NLNPWPPP
dpart with  sauce(-	PKSPRPPP
dpart with  sauce-)	OPMPVPPP
dpart with  soup()	SOKOTPPP
dpart with  sugar(-	PNUPMPPP
dpart with  sweet()	NPMPVPPP
dpart with  unknown2	YPNPIPPP
dpart with  unknown3	NNTOQPPP
dpart with  vegetable()	OL[PKPPP
dpart with  vegetable-)	OOHP[PPP
dpart with  yogurt()	PPUPKPPP
dpart with and bread(-	PSNPPPPP
dpart with and cheese()	PJXPOPPP
dpart with and cured()	LMWPPPPP
dpart with and detail	QMVPMPPP
dpart with and dish-)	PPUPLPPP
dpart with and drink()	RXGPOPPP
dpart with and egg()	PKVPPPPP
dpart with and food2	OQWPKPPP
dpart with and food3	NOXPNPOP
dpart with and milk(-	PMTPPPPP
dpart with and nut()	MNXPNPPP
dpart with and sauce()	ONVPNPPP
dpart with and sauce(-	PJYOOPPP
dpart with and soup()	ONVPLPPP
dpart with and sugar(-	PTNPOPPP
dpart with and sweet(-	PLTPPPPP
dpart with and unknown2	OUMPOPPP
dpart with and unknown3	KOXPOPPP
dpart with and vegetable()	OOTQNPPP
dpart with and yogurt()	PUKPPPPP
dpart with and yogurt(-	PLTPPPPP
dpart with comma #exact	OPPPPRIW
dpart with comma chatter	WPNPMPPP
dpart with comma detail	LNXPOPPP
dpart with comma dish(-	PSMPPPPP
dpart with comma egg(-	PLUPPPPP
dpart with comma grain()	OQOPORPP
dpart with comma measure	ROPPNPVL
dpart with comma nut(-	PKUPPPPP
dpart with comma sauce()	OUMPPPPP
dpart with comma spice()	PLUPPPPP
dpart with comma unknown1	SPOPOPPP
dpart with comma unknown3	RLSPPPPP
dpart with comma vegetable()	OTPOOPPP
dpart with in a	MPPPPTPP
dpart with in and sauce()	OVKPPPPP
dpart with in bread(-	PLTPPPPP
dpart with in chatter	TPNPOPPP
dpart with in detail	KPVPOPPP
dpart with in food3	WOJPPPPP
dpart with in sauce(-	PKUPPPPP
dpart with in soup()	WNMPOPPP
dpart with line dish()	PTMPPPPP
dpart with line grain()	PULPPPPP
dpart with line sauce()	PIWPPPPP
dpart with line sauce(-	PLTPPPPP
dpart with on bread()	OMUPNPPP
dpart with on unknown3	UOMPPPPP
dundefined undefined  #01size	NMPPPVOP
dundefined undefined  #exact	TLPPPVLO
dundefined undefined  #unit	PQPPPULO
dundefined undefined  #w0	QPPPPVNL
dundefined undefined  #w0size	NLPPPWOP
dundefined undefined  #w1	QMPPPVMP
dundefined undefined  #w1size	NOPPPUPP
dundefined undefined  #w2size	MOPPPVOP
dundefined undefined  aunit	PNOOOWNO
dundefined undefined  bean(-	PTMPPOPP
dundefined undefined  bread(-	QTOPOOPP
dundefined undefined  cereal(-	PTOPOOPP
dundefined undefined  chatter	VSOONMOO
dundefined undefined  cured(-	LWNPPOPP
dundefined undefined  detail	UWMOMMOO
dundefined undefined  dish()	MWOOOOPO
dundefined undefined  dish(-	OVOOONOO
dundefined undefined  dish-)	UOPPMPPP
dundefined undefined  dish--	WLPPNPPP
dundefined undefined  egg()	LWOPPOPP
dundefined undefined  energy	PKOPOOK]
dundefined undefined  fat()	WIPPPPPP
dundefined undefined  fat(-	MTPPPPPP
dundefined undefined  food1	TSOOOMOO
dundefined undefined  food2	SWNOMMOO
dundefined undefined  food3	TUNONMOO
dundefined undefined  grain()	OUOONROO
dundefined undefined  measure	PNOONZNO
dundefined undefined  meat(-	QUMPOOPP
dundefined undefined  milk(-	QTLPPOPP
dundefined undefined  potato(-	UMPPPOPP
dundefined undefined  sandwich()	KWOOOOPP
dundefined undefined  sandwich(-	RTOPONPP
dundefined undefined  seller	OYOOOMOO
dundefined undefined  shake()	NUPOPOPP
dundefined undefined  soup()	JXPPPOPP
dundefined undefined  spice()	TMQPPPPP
dundefined undefined  sugar()	XIPPPPPP
dundefined undefined  sweet()	PUOOOOOO
dundefined undefined  unknown1	TROOOMOO
dundefined undefined  unknown2	WPOOOMOO
dundefined undefined  unknown3	TSOOOMOO
dundefined undefined  vegetable()	TPOPOOPP
dundefined undefined  vegetable(-	IZOPPOPP
dundefined undefined and sweet(-	MVNPPPPP
dundefined undefined colon #03	WOPPPLOP
dundefined undefined colon #04	VOPPOOOP
dundefined undefined colon a	MPPPPSPP
dundefined undefined colon detail	LWNPPPPP
dundefined undefined colon energy	UOPPONLS
dundefined undefined colon food2	UMOPOPPP
dundefined undefined colon measure	NOPPPTOP
dundefined undefined colon meat(-	OTMPPPPP
dundefined undefined comma #04	UNPPPNPP
dundefined undefined comma #exact	WPPPPJPP
dundefined undefined comma #w0	MOPPPXOL
dundefined undefined comma #w1	NPPPPTPP
dundefined undefined comma #w2	ONPPPUPP
dundefined undefined comma a	LOPPOWPP
dundefined undefined comma aunit	MOPPPVOP
dundefined undefined comma cereal()	LUOPPPPP
dundefined undefined comma detail	OVNPOPPP
dundefined undefined comma dish()	KWOPPPPP
dundefined undefined comma energy	TPPPPNLS
dundefined undefined comma sandwich(-	OVOPNPPP
dundefined undefined comma unknown2	YJPPPOPP
dundefined undefined in aunit	UPPPPMPP
dundefined undefined in sweet(-	MUOPPPPP
dundefined undefined on bread()	NTOPPPPP
dundefined undefined on detail	QTNPNPPP
dundefined undefined on food2	VOOPNPPP
dundefined undefined on sweet()	VNNPOPPP
dundefined undefined on unknown1	UOOOOOOO
dundefined undefined on unknown3	VNOOOOOO
dundefined undefined stop #01	NOPPPUOP
dundefined undefined stop #w2	NNPPOVOP
dundefined undefined stop a	LPPPPUPP
dundefined undefined stop aunit	MOPPPUOP
dundefined undefined stop chatter	^IOONNOO
dundefined undefined stop detail	QSNPNOPP
dundefined undefined stop measure	PWPPPJPP
dundefined undefined stop unknown1	VLPPPOPP
dundefined undefined with a	LPPPPUPP
dundefined undefined with chatter	XKPPOOPP
dundefined undefined with detail	WQMONOOO
dundefined undefined with food2	YKOPOOPP
dundefined undefined with sandwich()	TMPPPPPP
dundefined undefined with sandwich(-	NUPPNPPP
dundefined undefined with soup(-	OSOPPPPP
dundefined undefined with spice()	VKOPPPPP
eabsent  true before chatter	UPPPKPPP
eabsent  true undefined detail	TQKTMPPP
eabsent  true undefined detail(-	PVLPPPPP
eabsent  true undefined food()	NHRXQPPP
eabsent  true undefined food(-	PNOVNPPP
eabsent  true undefined food-)	LMOOYPPP
eabsent  true undefined measure	MPOPORWM
eabsent  true undefined unknown3	ONNOVPPP
eafter #01 true after food()	YQJPMPPP
eafter #01 true after food1	VOOPMPPP
eafter #02 true after #exact	PPPPPLVP
eafter #02 true after chatter	TPOPNPPP
eafter #02 true after food()	YPLOLPPP
eafter #02 true after food(-	OVLPOPPP
eafter #02 true after food3	UMPPOPPP
eafter #02 true after unknown3	IYOPPPPP
eafter #03 true after unknown3	WMOOOPPP
eafter #exact true after #02	VOOPPPMP
eafter #exact true after #exact	ROPPPXHO
eafter #exact true after #unit	OOPPPZJO
eafter #exact true after chatter	SLXOMOOO
eafter #exact true after chatter(-	N^LOMOOO
eafter #exact true after detail	JJaQMOOO
eafter #exact true after detail(-	OZLONOOO
eafter #exact true after energy	PPPPPTRK
eafter #exact true after food()	L\\NOMOOO
eafter #exact true after food(-	OaIOLOOO
eafter #exact true after food1	OKWPOPPP
eafter #exact true after food2	MMYPNPPP
eafter #exact true after seller(-	OWNOOOOO
eafter #exact true after unknown1	WMNPOPPP
eafter #exact true after unknown3	KZOOOOOO
eafter #unit true after #02	NPPPPUMP
eafter #unit true after detail	STKPNPPP
eafter #unit true after energy	OPPPPUON
eafter #unit true after food()	OZLOMPPP
eafter #unit true after food2	KRTPNPPP
eafter #unit true after food3	URJPOPPP
eafter #unit true after measure	SSOPPPKP
eafter #w0 true after detail	VNLPPPPP
eafter #w0 true after food(-	OTOPNPPP
eafter #w0 true after food3	MVMPPPPP
eafter #w0 true after unknown3	XLNOOPPP
eafter #w2 true after food()	SJSPPPPP
eafter #w3 true after unknown3	WKOPOPPP
eafter #x2 true after detail	MMWPPPPP
eafter #x2 true after detail(-	PSMPPPPP
eafter asize true after #w1	LPPPPOVP
eafter energy true after aunit	TPPPPPLP
eafter energy true after food()	I^LPOPPP
eafter measure true after chatter	WONOMPPP
eafter measure true after detail	MNTSOPPP
eafter measure true after detail()	ONVPMPPP
eafter measure true after detail(-	PULPOPPP
eafter measure true after food()	NMWPNPPP
eafter measure true after food3	RTKPOPPP
eafter measure true after measure	IONPMMdL
eafter measure true after measure()	NOOPNN]K
eafter measure true after unknown3	TMOPPPPP
eafter measure() true after detail	OVKPPPPP
ebefore  false before #0/002	MTPPPOPP
ebefore  false before #03	IWPPPPPP
ebefore  false before #04	JYPPPNPP
ebefore  false before #05	IXOPORPP
ebefore  false before #w3	OUPPPLPP
ebefore  false before a	TPPPPLPP
ebefore  false before chatter	NUOPNOPP
ebefore  false before chatter()	LTTPOOOO
ebefore  false before chatter(-	NURONOOO
ebefore  false before detail	SRSOMNOO
ebefore  false before detail(-	MSWOMOOO
ebefore  false before energy	NNPPOVRM
ebefore  false before food()	NVYNKNNN
ebefore  false before food(-	MRYOMOOO
ebefore  false before food2	PVPOMOOO
ebefore  false before food3	NUTOMOOO
ebefore  false before measure	NOPOOXNO
ebefore  false before measure()	ONPPOWNO
ebefore  false before measure(-	MRSPOOPP
ebefore  false before milk()	MYOPNOPO
ebefore  false before seller	GZSOOOOO
ebefore  false before unknown2	RSNOOOOO
ebefore #01 false before detail(-	PULPPPPP
ebefore #01 false before food()	MOXPNPPP
ebefore #02 false before measure(-	PROPOPPP
ebefore #03 false before detail	OULPPPPP
ebefore #05 false before unknown3	MUPPOPPP
ebefore #exact false before chatter(-	OVNOOOOO
ebefore #exact false before detail	RULPOPPP
ebefore #exact false before detail(-	QXLONOOO
ebefore #exact false before food()	OYOOMOOO
ebefore #exact false before food(-	O[LOMOOO
ebefore #exact false before food2	VQKPOPPP
ebefore #exact false before measure	OVQPOLPP
ebefore #exact false before measure(-	PWLPOPPP
ebefore #exact false before unknown2	NUNPOPPP
ebefore #exact false before unknown3	L\\NOOOOO
ebefore #unit false before chatter	VNOPNPPP
ebefore #unit false before detail	NUOPOPPP
ebefore #unit false before detail(-	P[HPOPPP
ebefore #unit false before food()	MVRONOOO
ebefore #unit false before food(-	QVLPNPPP
ebefore #unit false before measure(-	OLVPPPPP
ebefore #unit false before unknown2	WMOPPPPP
ebefore #unit false before unknown3	MUOPOPPP
ebefore #w0 false before detail(-	PTLPPPPP
ebefore #w1 false before detail	MVOPOPPP
ebefore #w1 false before food(-	PRNPPPPP
ebefore #w1 false before food2	WLOPOPPP
ebefore #w2 false before chatter	ULPPPPPP
ebefore #w2 false before detail	WLOPOPPP
ebefore #w2 false before detail(-	TPMPPPPP
ebefore #w2 false before food()	RUMOOPPP
ebefore #w2 false before food(-	OYJPOPPP
ebefore #w2 false before food2	ULPPPPPP
ebefore #x2 false before food()	PSMPPPPP
ebefore a false before chatter	VLPPPPPP
ebefore a false before chatter(-	OTNPOPPP
ebefore a false before detail(-	ONTPOPPP
ebefore a false before food()	MVRONOOO
ebefore a false before measure	NUPPOOOP
ebefore a false before measure(-	PULPPPPP
ebefore aunit false before chatter(-	PTOPNPPP
ebefore aunit false before detail	XNMPOPPP
ebefore aunit false before detail()	SRNPOPPP
ebefore aunit false before food()	O[KONPOO
ebefore aunit false before unknown2	\\INOOOPO
ebefore aunit false before unknown3	UMOPOPPP
ebefore energy false before food()	M\\IPOPPP
ebefore measure false before food2	LWOPOPPP
ename  true after #01	MPPPOJ[P
ename  true after #02	MPPPNI]P
ename  true after #03	NPPPNRRP
ename  true after #05	LOPPJP\\P
ename  true after #exact	NOOOM?nJ
ename  true after #unit	OOOPOF\`N
ename  true after #w0	ORMPNMZN
ename  true after detail	LVOPPPPP
ename  true after detail(-	P\\LPIPPP
ename  true after detail--	OMMO[OOO
ename  true after energy	OPPPORYG
ename  true after food()	O]HPMPPP
ename  true after food(-	P^LPGPPP
ename  true after food-)	NKJO_OOO
ename  true after food--	PJNOZOOO
ename  true after measure	NSOPRNRO
ename  true after unknown3	KVNPRPPP
ename  true before #02	NPPPOPSP
ename  true before #03	MPPPOQTP
ename  true before #exact	OOOPOF\`M
ename  true before #unit	OOOPNLZO
ename  true before aunit	ROPPPLTP
ename  true before chatter	WQOOLOOO
ename  true before detail	PUIPRPPP
ename  true before detail(-	P\\LPIPPP
ename  true before energy	PPPPNSXI
ename  true before food()	P_GPKPPP
ename  true before food(-	OaJOHOPP
ename  true before food-)	NKMO\\OOO
ename  true before food1	KSPPSPPP
ename  true before food2	QUMPNPPP
ename  true before food3	NWOPMPPP
ename  true before measure	NPOOKZOO
ename  true before unknown1	TPPPMPPP
ename  true before unknown3	M[NPKPPP
ename  true undefined #0,0005	UOPPNPOO
ename  true undefined #0/00	QOOPNKYO
ename  true undefined #0/000	VPNPNPOP
ename  true undefined #01	OPPPQHZO
ename  true undefined #01size	OOOPNKYP
ename  true undefined #02	OOOOOMYP
ename  true undefined #02size	OPOPNLYP
ename  true undefined #03	OOOOMMZO
ename  true undefined #05	ZNNONOPO
ename  true undefined #exact	QOOOP@[V
ename  true undefined #unit	RNOOMG^O
ename  true undefined #w0	OOROLMUT
ename  true undefined #w1	JPOPNPYQ
ename  true undefined #x2	OOOPMPWO
ename  true undefined #x3	OOOPMPVP
ename  true undefined a	MOOPVOPP
ename  true undefined chatter	OPPNVNNO
ename  true undefined chatter()	SRTOJPOO
ename  true undefined chatter(-	OWONRONO
ename  true undefined chatter--	ONNO[NOO
ename  true undefined detail	MRMOYNNN
ename  true undefined detail(-	OUONUNNN
ename  true undefined energy	OPPPOLK[
ename  true undefined food()	OWNMVNNN
ename  true undefined food(-	OSPNVNNN
ename  true undefined food-)	LYPNTNMN
ename  true undefined food--	NVRNPNNN
ename  true undefined food1	MOQOXOOO
ename  true undefined food2	PORNWNNN
ename  true undefined food3	RQPORONO
ename  true undefined measure	PNOOOPUO
ename  true undefined measure()	QUNOTNMN
ename  true undefined measure(-	NUPOQOOO
ename  true undefined measure-)	OPOPSOPP
ename  true undefined measure--	MNOOYOOO
ename  true undefined seller	VKPOSOOO
ename  true undefined seller(-	OXMOOOOO
ename  true undefined unknown1	NPQOTOOO
ename  true undefined unknown2	OQPOTOOO
ename  true undefined unknown3	PSPPRONO
ename #01 true before #01	PPPPPZGP
ename #01 true before #02	UPPPOSIP
ename #01 true before #02size	PPPPPULP
ename #01 true before #exact	QPPPOSON
ename #01 true before #unit	RPPPPUJP
ename #01 true before #w0	OPOPPWLP
ename #01 true before a	KPPPPVPP
ename #01 true before detail	PQTPLPPP
ename #01 true before energy	PPPPOTTJ
ename #01 true before food()	OZNPKPPP
ename #01 true before food(-	P^JPIPPP
ename #01 true before food2	NOWPLPPP
ename #01 true before measure	QORPWNKO
ename #01 true before unknown2	LPPPUPPP
ename #01 true before unknown3	UKOPSPPP
ename #01size true before detail	OPVPJPPP
ename #02 true before #01	OPPPO\\GP
ename #02 true before #02	UPPPOXEP
ename #02 true before #03	UPPPPOLP
ename #02 true before #exact	OPPPO[HO
ename #02 true before #unit	PPPPPYHP
ename #02 true before #w0	OPRPUPLM
ename #02 true before #w1	UPPPOMOP
ename #02 true before a	NPPPLWPP
ename #02 true before chatter	URPPKPPP
ename #02 true before detail	TPVOHPPP
ename #02 true before detail(-	SSQPKOPP
ename #02 true before energy	PPOPNNZL
ename #02 true before food()	QVNONPOP
ename #02 true before food(-	OXOPKPPP
ename #02 true before measure	RNUPSQGO
ename #02 true before seller	LSTPNPPP
ename #02size true before chatter	KPUPPPPP
ename #03 true before #01	PPPPPSMP
ename #03 true before #w0	RPPPSSIP
ename #03 true before chatter	POSPNPPP
ename #03 true before detail	OK[PLPPP
ename #03 true before detail(-	PYMPJPPP
ename #03 true before food()	PXOPJPPP
ename #03 true before food(-	PUKPPPPP
ename #03 true before food2	MOWPNPPP
ename #05 true before #05	NPPPMWOP
ename #exact true before #01	PPPPNXKP
ename #exact true before #03	MPPPWOMP
ename #exact true before #exact	OOOONv0O
ename #exact true before #unit	PPNPP^EP
ename #exact true before #w0	QPPPRMNR
ename #exact true before chatter	IMPO]OOO
ename #exact true before chatter(-	OMNOXPPP
ename #exact true before detail	MION\`ONO
ename #exact true before detail()	OKKO\`OOO
ename #exact true before detail(-	OHMO\`OOO
ename #exact true before detail--	OLLO\\OOO
ename #exact true before food()	LDKMkNOO
ename #exact true before food(-	OFJOcOOO
ename #exact true before food-)	NJNOaONO
ename #exact true before food--	NILObNOO
ename #exact true before food1	JNNO^OOO
ename #exact true before food2	MJMObONO
ename #exact true before food3	JMMOaOOO
ename #exact true before measure	NONO\`MKO
ename #exact true before measure(-	PMOPWPOP
ename #exact true before seller	MONPWPOP
ename #exact true before unknown1	DOPO_OOO
ename #exact true before unknown2	ONZPLOOP
ename #unit true before #01	PPPPPTMP
ename #unit true before #02	NPPPRWJP
ename #unit true before #03	MPPPQUNP
ename #unit true before #05	NOOPVPNP
ename #unit true before #exact	OPPPSTLN
ename #unit true before #unit	OPOPOf>O
ename #unit true before #w0	PPTPPOON
ename #unit true before #w1	PPPPOWLP
ename #unit true before aunit	OPPPPTNP
ename #unit true before chatter	ONVPOPOP
ename #unit true before detail	OOWOMPPP
ename #unit true before energy	PPPPOMYL
ename #unit true before food()	QRLOSPOP
ename #unit true before food-)	NOUOQOOO
ename #unit true before food--	OMNPVPPP
ename #unit true before food1	UOOPNPPP
ename #unit true before measure	VPSPOOJP
ename #unit true before unknown3	RMRPPPPP
ename #w0 true before detail	RQMRNPPP
ename #w0 true before detail(-	PQOPPPPP
ename #w0 true before food()	NTLPSPPP
ename #w0 true before food(-	PUIPSPPP
ename #w0 true before measure	OPPPPUMP
ename #w0 true before unknown3	XKNPPPPP
ename #w1 true before a	UPPPOMOP
ename #w1 true before detail	RPQPMPPP
ename #w1 true before food()	PKVPQPPP
ename #w1 true before food2	SSQPJPPP
ename #w1 true before measure	TPQPOOMO
ename #w1 true before unknown2	WPLPNPPP
ename #w2 true before chatter	YNQOJPOO
ename #w2 true before detail	RSQPKPPP
ename #w2 true before food(-	ONOPUPPP
ename #w3 true before chatter	SPRPKPPP
ename a true before #03	QPPPTNNP
ename a true before #exact	OPPPOLWN
ename a true before #w0	MPOPMWRN
ename a true before #w1	VPPPQMMP
ename a true before #w2	NNOPNQVO
ename a true before chatter	[NMONOOO
ename a true before detail	VLKOTPPP
ename a true before detail(-	OMUPPPPP
ename a true before detail--	PSSPJPPP
ename a true before energy	PRPPQNUJ
ename a true before food()	TMROPOOO
ename a true before food-)	MSLOXOOO
ename a true before food1	SOQPPPOP
ename a true before food2	WNLPQPOP
ename a true before measure	SNOOQKVO
ename a true before unknown1	[OQPGPOP
ename a true before unknown2	ZOOOKOOO
ename a true before unknown3	RONOSPOP
ename asize true before chatter	UPOPMPPP
ename asize true before detail	WMOPNPPP
ename aunit true before #05	OOOPVPNP
ename aunit true before #w3	OOPPOUOP
ename aunit true before aunit	MOPPOWOO
ename aunit true before chatter	YNROKOOO
ename aunit true before detail	WPOOLPOP
ename aunit true before detail(-	PNNPTPPP
ename aunit true before food()	QIOOZOOO
ename aunit true before food(-	OOPOTPPP
ename aunit true before food-)	PMROTOOO
ename aunit true before food1	WOOPKPPP
ename aunit true before food2	PMNPWPOP
ename aunit true before measure	SPOPROMP
ename aunit true before unknown1	WOOPLPPP
ename aunit true before unknown2	WOKPQPOP
ename energy true before energy	OPPPOXJO
ename measure true before chatter	JOOPYPPP
ename measure true before chatter(-	PKPPVPPP
ename measure true before detail	JMOO]POP
ename measure true before detail()	RLPOUOOO
ename measure true before detail(-	PFMP^PPP
ename measure true before food()	MCLMhOOO
ename measure true before food(-	PCQP\\PPP
ename measure true before food-)	NJMP^POP
ename measure true before food1	KOOPWPPP
ename measure true before food2	JLPO]OOO
ename measure true before food3	JNKP_POP
ename measure true before measure	MONP\\OLO
ename measure true before milk(-	PKOPVPPP
ename measure true before milk-)	OOOOUPOP
ename measure true before unknown1	JPOPXPPP
ename measure true before unknown3	VMQPLPPP
epart  true after #exact	OPPPPHYP
epart  true after food()	OYUOEPPP
epart  true after food(-	PSQPMPPP
epart  true after food-)	OXQPIPPP
epart  true after unknown3	OMVPOPPP
epart  true before #unit	QPQOPWJO
epart  true before #w0	TPQPRKOO
epart  true before #w1	ZPOPNNLP
epart  true before chatter	JNQOZOOO
epart  true before detail	MKTPWOOO
epart  true before detail()	MNSPTPPP
epart  true before detail(-	OKTOTPPP
epart  true before energy	PPOPPVNN
epart  true before figure	OOOPSPPP
epart  true before food()	NBZNZOOO
epart  true before food(-	OGXOSPPP
epart  true before food-)	NLPOYOOO
epart  true before food2	KLROZOOO
epart  true before food3	NLTPSPOP
epart  true before measure	NOWOUOJN
epart  true before unknown2	FOPP\\PPP
epart  true before unknown3	NJUOVPOO
epart  true undefined #02	OPOPUNMR
epart  true undefined #exact	SPOPOCZT
epart  true undefined #unit	NOOOOJSY
epart  true undefined #w0	POQOPOMU
epart  true undefined #w1	WPPPNPLP
epart  true undefined a	UPOPNOOQ
epart  true undefined asize	SPPPPKSP
epart  true undefined aunit	TPOPPIVO
epart  true undefined chatter	YNQOKOOO
epart  true undefined chatter(-	OH^OOOOO
epart  true undefined detail	TKZPJOOO
epart  true undefined detail()	LL[OQOOO
epart  true undefined detail(-	OCbOOOOO
epart  true undefined detail--	PPVPKPPP
epart  true undefined energy	PPOPPOJX
epart  true undefined figure	WNNPOPOP
epart  true undefined food()	NCaMWNNN
epart  true undefined food(-	OBdONOOO
epart  true undefined food-)	MLUOWOOO
epart  true undefined food--	OOOOUPOO
epart  true undefined food1	LOSOTPOO
epart  true undefined food2	OK[NQOOO
epart  true undefined food3	LK_OPOOO
epart  true undefined measure	MOROSHTU
epart  true undefined measure(-	PG\\POPPP
epart  true undefined seller	XMNPNPPP
epart  true undefined unknown1	\\OMOJOOO
epart  true undefined unknown2	NONPWPPO
epart  true undefined unknown3	LH\\OSOOO
epart #01 true before food()	PMVPNPPP
epart #02 true before detail	SLSPOPPP
epart #02 true before food()	OJYPOPPP
epart #02 true before food(-	PG[POPPP
epart #02 true before food3	MOUPOPPP
epart #03 true before food()	PJUPQPPP
epart #exact true before #exact	PPOPOaBO
epart #exact true before #unit	PPOPPVMP
epart #exact true before #w0	PPOPOTOP
epart #exact true before detail	MPNPVPPP
epart #exact true before food()	OKOPWPPP
epart #exact true before food-)	ONKPXPPP
epart #unit true before #exact	PPPPPVKP
epart #unit true before #unit	PPOPPULP
epart #unit true before detail(-	PRKPSPPP
epart #unit true before food()	OLTPQPPP
epart #w0 true before food(-	PLTPPPPP
epart aunit true before food()	QLRPRPPP
etalk  false before #exact	JPPPPXNP
etalk  false before #w2	OVPPPLPP
etalk  false before chatter	JVPPPPPP
etalk  false before chatter(-	IZPPNOPP
etalk  false before detail	LZOPMOPP
etalk  false before detail(-	H^OPMOPP
etalk  false before food()	=hQOMOOO
etalk  false before food(-	DeMOMOPO
etalk  false before food2	JWPPOPPP
etalk  false before food3	ISUPOPPP
etalk  false before measure	FRPPN[OP
etalk  false before measure()	GQPPN\\OO
etalk  false before measure(-	LVOPOPPP
etalk  false before unknown3	E[PPPPPP
etalk  true after chatter	PPPTMPPP
etalk  true after food()	QTOONPPP
etalk  true before #02	VPPPPOLP
etalk  true before #exact	TPPPPLRO
etalk  true before #unit	OPPPPPVK
etalk  true before #w0	NPPPPPNU
etalk  true before a	SOPPNMTP
etalk  true before aunit	SPPPPRLQ
etalk  true before chatter	^OMSEPPP
etalk  true before detail	XNPSIPPP
etalk  true before food()	TJZQHPOO
etalk  true before food1	SPNPOPPP
etalk  true before food2	WORMLPPP
etalk  true before food3	UNQRLPPP
etalk  true before measure	WPOPONNP
etalk  true before unknown1	UOOOOPPP
etalk  true before unknown3	WNNOOPPP
etalk  true undefined #0/00	PNNOOPWO
etalk  true undefined #03	VNOOOLSP
etalk  true undefined #04	XMPONLSO
etalk  true undefined #05	XKONNMOU
etalk  true undefined #exact	UOOOORIS
etalk  true undefined #unit	NNNOORVP
etalk  true undefined #w0	MNNOOPUS
etalk  true undefined #w1	IOOOORXO
etalk  true undefined #w2	NJNOOWWN
etalk  true undefined #w2size	MNOOPSTP
etalk  true undefined #w3	PMOOORUO
etalk  true undefined a	POOOOUPO
etalk  true undefined aunit	NNOOOQVQ
etalk  true undefined chatter	\`NLTJMNN
etalk  true undefined chatter()	ULPPPPPP
etalk  true undefined chatter(-	VNQONOOO
etalk  true undefined detail	]LOPKOOO
etalk  true undefined detail()	XNMOOOOP
etalk  true undefined detail(-	QNVRMNOO
etalk  true undefined energy	QNOOOMMX
etalk  true undefined food()	YQSUFMMN
etalk  true undefined food(-	RPTSKNOO
etalk  true undefined food-)	\\MQREOOO
etalk  true undefined food--	WNPPKPPP
etalk  true undefined food1	^KQOMNOO
etalk  true undefined food2	^KPRINNO
etalk  true undefined food3	\\KRQKNNO
etalk  true undefined measure	[OOOLKRO
etalk  true undefined measure()	WNOPOMQO
etalk  true undefined seller	XMOOOOOO
etalk  true undefined unknown1	\`NNNLMNN
etalk  true undefined unknown2	\`KNPLMNN
etalk  true undefined unknown3	\`DTQMNNN
etalk #01 true after food()	MXKQPPPP
etalk #01 true after food(-	PVKPPPPP
etalk #01 true after measure	IPPPOPYP
etalk #01 true before #03	SPPPPPNP
etalk #01 true before chatter	UPOPMPPP
etalk #01 true before food()	TRNNOPPP
etalk #02 true after #02	WPPPPPIP
etalk #02 true after #exact	OPPPPLUP
etalk #02 true after food3	JSRROPPP
etalk #02 true before #02	UPPPPNNP
etalk #02 true before a	WPPPPJOP
etalk #02 true before chatter	VOPOMPPP
etalk #02 true before detail	YOLONPOP
etalk #02 true before food()	WJXNLPOP
etalk #02 true before food(-	ULRNPPPP
etalk #02 true before food-)	VPOPKPPP
etalk #02 true before food2	VNOPMPPP
etalk #02 true before measure	UPSPONLP
etalk #02 true before unknown3	YNLOOPOP
etalk #03 true before food()	ZOMLOPPP
etalk #exact false before detail	RULPMPPP
etalk #exact false before food()	OXNPLPPP
etalk #exact true after chatter	JOQVOPPP
etalk #exact true after food()	KPIaLPPP
etalk #exact true after food1	KPSSPPPP
etalk #exact true after food2	LPOVPPPP
etalk #exact true before #exact	OPPPPTNP
etalk #exact true before a	XPPPPKNP
etalk #exact true before aunit	YPPPPMLP
etalk #exact true before chatter	VONRLPOP
etalk #exact true before detail	NNYOMPPP
etalk #exact true before detail(-	OI[POPPP
etalk #exact true before food()	NF\`SKPOO
etalk #exact true before food(-	PHYPOPPP
etalk #exact true before food2	TMVOLPPP
etalk #exact true before food3	LL[POPPP
etalk #exact true before measure	[POPONIP
etalk #exact true before unknown2	KPVPOPPP
etalk #exact true before unknown3	LOVPPPPP
etalk #unit false before detail	XJOPOPPP
etalk #unit false before detail(-	PTMPOPPP
etalk #unit false before food()	NWMOOPPP
etalk #unit false before food(-	OXKOOPPP
etalk #unit false before measure	NPPPOUOP
etalk #unit true after #03	WPPPPOKP
etalk #unit true after detail	UPKPPPPP
etalk #unit true before #unit	WPPPPQIP
etalk #unit true before #w1	SPPPPRLP
etalk #unit true before aunit	LPPPPVKS
etalk #unit true before chatter	TOQOMPPP
etalk #unit true before detail(-	OVMPNPPP
etalk #unit true before food()	XMPOMPPP
etalk #unit true before food(-	TRIQOPPP
etalk #unit true before food-)	TPPPLPPP
etalk #unit true before food2	TOMSNPPP
etalk #unit true before measure	ZPOPORGP
etalk #w0 true after #w0	XPPPPNJP
etalk #w0 true after detail	TPMPOPPP
etalk #w0 true before #w0	VPPPPONN
etalk #w1 true after measure	LPPPPOVP
etalk #w1 true before aunit	SPPPPONP
etalk #w1 true before chatter	VNOPNPPP
etalk #w1 true before food()	QKWPNPPP
etalk #w1 true before measure	VPPPNPMO
etalk #w1 true before unknown1	RPPPOPPP
etalk #w2 false before detail(-	OTOPOPPP
etalk #w2 false before food()	L[NOLPPP
etalk #w2 false before measure	MOOPNXOP
etalk #w2 true after #w2	UPPPPPLP
etalk #w2 true before #w1	TPPPPPMP
etalk #w2 true before #w2	WPPPPPIP
etalk #w2 true before chatter	VOONOPPP
etalk #w2 true before energy	OPPPPPUL
etalk #w2 true before food()	XPLNNPPP
etalk #w2 true before measure	XPOPOOKP
etalk a false before a	ZPPPPGOP
etalk a false before food()	G[QONPPP
etalk a true after measure	GPPPOOZP
etalk a true before #02	UPPPPOLP
etalk a true before #unit	UPPPPQLO
etalk a true before #w0	KOOPPTTN
etalk a true before #w2	VPPPPNLP
etalk a true before #w3	VPOOPQLP
etalk a true before asize	LPPPPNVP
etalk a true before chatter	_OMLLOOO
etalk a true before detail	UNSOLPOP
etalk a true before detail()	XKPPOPOP
etalk a true before detail(-	MNYONPPP
etalk a true before food()	\`IRMJPOO
etalk a true before food(-	PJYPNPPP
etalk a true before food-)	WNOPLPPP
etalk a true before food1	XONONPOO
etalk a true before food2	]MMOLPOO
etalk a true before food3	XNOOMPOP
etalk a true before measure	SPPPNNRO
etalk a true before seller	TOOPOPPP
etalk a true before unknown1	TOOPOPOP
etalk a true before unknown2	[OKNNPOO
etalk a true before unknown3	[LMONPOP
etalk asize true before measure	XPPPOOKO
etalk aunit false before detail(-	OWLPOPPP
etalk aunit false before food()	J_MOMPPP
etalk aunit false before food(-	NVNPOPPP
etalk aunit false before measure	MOOPNXPP
etalk aunit true before #unit	OPPPPUNP
etalk aunit true before #w1	XPPPPPIP
etalk aunit true before #w2	NPPPPWLP
etalk aunit true before #w3	MPPPPQTP
etalk aunit true before chatter	UOSMLPPP
etalk aunit true before detail	PQQPNPPP
etalk aunit true before energy	OPPPPPUM
etalk aunit true before food()	XJSPMPOP
etalk aunit true before food-)	VOPPLPPP
etalk aunit true before food2	WLSOLPPP
etalk aunit true before food3	WMPONPOO
etalk aunit true before measure	\\POPNOHP
etalk aunit true before unknown2	XOMONPOO
etalk aunit true before unknown3	XMNOOPOP
etalk energy true after food()	NTPOPPPP
etalk measure true after #01	VPPPPOMP
etalk measure true after chatter	MOVONPPP
etalk measure true after food()	SRKSOPPP
etalk measure true before food()	NKXQNPPP
eundefined  true undefined #exact	RNPPPTNP
eundefined  true undefined chatter	WPOOOMOO
eundefined  true undefined detail(-	TSNOONPO
eundefined  true undefined food()	RUMOONOO
eundefined  true undefined food3	OUOPOOPP
ewhole  true undefined #02	SPPPPJTP
ewhole  true undefined #exact	XPPPPIPP
ewhole  true undefined chatter	\\MMOLPOO
ewhole  true undefined detail	YLKPOPPP
ewhole  true undefined food1	UOPPMPPP
ewhole  true undefined food2	WMOPOPPP
ewhole  true undefined food3	WMOPNPPP
ewhole  true undefined measure	OPOPNPH\\
ewhole  true undefined measure()	OPOPNPKZ
ewhole  true undefined unknown3	[HOPPPPP
f  false #0.002	WOOOMPOO
f  false #0.003	VOOPMPOP
f  false #0.004	UPPPMPOP
f  false #0/00	OOPONNTS
f  false #0/000	WOOONPOP
f  false #01	OOPONOUP
f  false #01size	OPPPMNVP
f  false #02size	PPOPNOUP
f  false #03	POOOQMUP
f  false #04	NNROQNUO
f  false #exact	QONONLXQ
f  false #unit	ONPOMPXP
f  false #w0	QNOOOKUU
f  false #w0size	ROOONMVO
f  false #w1	VOOOOJTP
f  false #w2	TNOOPNSO
f  false #w2size	OPOPPKWP
f  false #w3	SOOOSLSO
f  false #w5	VPOOPOOO
f  false #x1	OOOPNOWP
f  false #x2	MOOOMOWR
f  false #x3	OOOPMPVP
f  false a	VOOOSGSO
f  false asize	TPOONLTP
f  false aunit	QOOONNUR
f  false chatter	XLOOUNMN
f  false chatter(-	QKQRTONO
f  false chatter--	NNQNYNNO
f  false detail	TIURSOMN
f  false detail()	NMROWONO
f  false detail(-	NIUPWONO
f  false detail--	NMROYONO
f  false energy	OOPOOOZJ
f  false figure	TLPOTONO
f  false food()	RERR^NLM
f  false food(-	PHTQYONO
f  false food-)	OPNMbLKL
f  false food--	NOQN[NMN
f  false food1	VLONWNMN
f  false food2	SKOP[NMN
f  false food3	SMPOXNMN
f  false measure	QNPNWJSO
f  false measure()	SNMNULSQ
f  false measure(-	QMOOVOOO
f  false measure-)	OOOOUOOO
f  false measure--	ONMOZOOO
f  false milk(-	PNOPVPOP
f  false milk-)	OOOOVOOO
f  false seller	YLPOOONO
f  false seller()	YOOOLOOO
f  false unknown1	XNPNSNMN
f  false unknown2	TMOOVOMN
f  false unknown3	VJOPWNMN
f  true #0/000	ZJPPPMPP
f  true #0/002	XJPPPOPP
f  true #01size	NMPPPVOP
f  true #04	RLOOOVOO
f  true #05	WLOOOLOT
f  true #exact	VMPPPSLO
f  true #unit	POPPPVLO
f  true #w0	QRPPPTNL
f  true #w0size	NLPPPWOP
f  true #w1	QMPPPVMP
f  true #w1size	NOPPPUPP
f  true #w2	NOOOOVNQ
f  true #w2size	MOPPPVOP
f  true a	NNPPPVOP
f  true aunit	PMOOOXNO
f  true chatter	YPOONMOO
f  true chatter(-	VPPPOMPO
f  true detail	VRNPNMPO
f  true detail(-	VTMONMOO
f  true energy	PLPPONI^
f  true food()	XVLMNMOO
f  true food(-	TVNONMOO
f  true food-)	WNPPMOPP
f  true food--	WNPPKPPP
f  true food1	RTOOOMPO
f  true food2	TTOONMPO
f  true food3	VQNPONPO
f  true measure	UPOOOPOO
f  true milk()	MUPPPOPP
f  true seller()	H[PPPNPP
f  true unknown1	VPOOOMOO
f  true unknown2	UROOOMOO
f  true unknown3	TSOOOMPO
f and false #02	NOOOOVPO
f and false #03	SOPPORNP
f and false #04	OOPPMVOP
f and false #exact	OPNPOWNO
f and false #unit	OONONZNN
f and false #w0	NONPNWNS
f and false #w1	MRPPOSQP
f and false #w2	NMOOMUUO
f and false a	QOOOMUPO
f and false asize	OOOOOWNO
f and false aunit	TNOONWMO
f and false chatter	WPPOMOOO
f and false detail	SPNNTOOO
f and false energy	ORPPNUOL
f and false food()	OQRPRNNO
f and false food-)	NPQOXNNO
f and false food--	ONMOZOOO
f and false unknown1	YOOOLOPP
f and false unknown2	UOOOQOOO
f and false unknown3	ONYONOOO
f and true food()	YMMOOPPP
f and true food-)	UOPPNPPP
f colon false #01	RPOPSKQP
f colon false #04	VOOPSKOP
f colon false #exact	OPOPPJWR
f colon false aunit	PPPPPKUP
f colon false chatter	UOROLOOO
f colon false chatter(-	PMVPOPPP
f colon false detail	OLVOROOO
f colon false detail(-	PJ[PNPPP
f colon false energy	OPOOONZL
f colon false food()	NI]OPOOO
f colon false food(-	OKUORPOP
f colon false measure	WOPPNMPO
f colon false measure(-	PLUPOPPP
f colon false seller	KONPYPOP
f colon false unknown3	OMWPNPPP
f colon true #03	WOPPPLOP
f colon true #04	VOPPOOOP
f colon true a	MPPPPSPP
f colon true detail	MUOPPPPP
f colon true energy	UOPPONLS
f colon true food()	PXJOOPPP
f colon true food(-	PWLPOPPP
f colon true food2	UMOPOPPP
f comma false #0/00	NONOOSPR
f comma false #02	JOOPOQUR
f comma false #05	YONOOONN
f comma false #exact	MOOOORTQ
f comma false #unit	PNOOOPTQ
f comma false #w0	OOPOOMQU
f comma false aunit	QNOONNVP
f comma false chatter	ZLTNONNN
f comma false chatter(-	NZSOKOOO
f comma false detail	PMWORONN
f comma false detail(-	PURONOOO
f comma false energy	NOOOOVUK
f comma false figure	VNOONPOO
f comma false food()	PTXMMNNN
f comma false food(-	OUTOMNNO
f comma false food1	WNPOOOOO
f comma false food2	OMUOUONO
f comma false food3	NQTOROOO
f comma false seller(-	OYNOLOOO
f comma false unknown1	TNPOQOOO
f comma false unknown2	UOUOLOOO
f comma false unknown3	RTTOKONO
f comma true #04	UNPPPNPP
f comma true #exact	WPPPPJPP
f comma true #w0	NOPPPXOL
f comma true #w1	NPPPPTPP
f comma true a	LOPPOWPP
f comma true aunit	MOPPPVOP
f comma true chatter	WNOOOOOO
f comma true energy	TPPPPNLS
f comma true food()	OWMOOOPO
f comma true food(-	QXLONOPO
f comma true unknown3	ULPPPPPP
f line false #02	YOPPOLMP
f line false #exact	OOOOOYKO
f line false chatter(-	OVQOMOOO
f line false detail()	NVOPNPPP
f line false detail(-	OYOOMOOO
f line false food()	NYQOLOOO
f line false food(-	O[NOLOOO
f line false food3	TROOMPOO
f line false measure(-	OVNOOOOO
f line false seller(-	PSOPOPPP
f line false unknown3	PWNONOOO
f line true food()	OTNPPPPP
f stop false #w1	LPPPPRSP
f stop false #w2	POOPPNUO
f stop false chatter	\\LROKOOO
f stop false chatter(-	NYMONOOO
f stop false detail	RMPPRPOP
f stop false detail(-	OYOOMOOO
f stop false energy	PPPPPSJT
f stop false food()	PYMONOOO
f stop false food(-	O[NOLOOO
f stop false food3	YNLONPOP
f stop false unknown2	SNUOMOOO
f stop false unknown3	QVMONPOO
f stop true #01	NOPPPUOP
f stop true #w2	NNPPOVOP
f stop true a	LPPPPUPP
f stop true aunit	MOPPPUOP
f stop true chatter	ZMOONNOO
f stop true detail	TPOPOOPP
f stop true food()	OXMOOOPP
f stop true food2	XMNPOOPP
f with false #01	OPOPPWLP
f with false #02	TONOOUKO
f with false #03	UOOOORMO
f with false #exact	NOOPO]IO
f with false #unit	ROMOO^HM
f with false #w0	SQOOOSOM
f with false a	WOOOQMOO
f with false aunit	UNNOPUMN
f with false chatter	[LRNNNNN
f with false detail	NQWNQNOO
f with false detail()	QNXOMOOO
f with false detail(-	NQWOPNOO
f with false figure	WMOPOPPP
f with false food()	QO[MPMNN
f with false food(-	OQYNNNOO
f with false food-)	LQRNWNNN
f with false food1	VNTOMOOO
f with false food2	UMXNNNNN
f with false food3	SOVOLOOO
f with false measure	ZMSONPLN
f with false unknown1	UQNOPOOO
f with false unknown2	ULSOOOOO
f with false unknown3	UNUNMOOO
f with true #w1	LPPPPVOP
f with true #w2	OOPPPTOP
f with true chatter	XNOONOOO
f with true detail	XPLPNPPP
f with true food()	ZRHOOOOO
f with true food(-	OUMPPPPP
f with true food1	VONPOPPP
f with true food2	VRLOOOOO
f with true food3	VNNPOPPP
f with true measure	UOPPOOOP
f with true unknown1	WOOOOOOO
f with true unknown2	VOOOOOOO
f with true unknown3	]LMONOOO
f#0/00  true unknown3	VJPPPPPP
f#01  false food()	NQUONPPP
f#01  true chatter	LTPPPPPP
f#01  true detail	LTPPPPPP
f#01  true food()	QRNPPPPP
f#02  false food()	NPVONPPO
f#02  false food3	OLWPOPPP
f#02  true #w2	PMPPPTPP
f#02  true chatter	JVPPPPPP
f#02  true detail	IXPPPPPP
f#02  true detail()	KUPPPPPP
f#02  true food()	MVMPPPPP
f#02  true unknown2	KUPPPPPP
f#02size  false food()	PTLPPPPP
f#03  true detail	HXPPPPPP
f#03  true unknown3	JWPPPPPP
f#04  true chatter	TMPPPPPP
f#05  false unknown3	MUPPOPPP
f#exact  false detail	PSQPNPPP
f#exact  false food()	OUSOLOOO
f#exact  false food(-	OSRONOOO
f#exact  false measure(-	PWKPOPPP
f#exact  false unknown3	JZPONOOO
f#exact  true #0/002	MTPPPOPP
f#exact  true #02	MOPPPUPP
f#exact  true #w2	PTPPPLPP
f#exact  true chatter	MTPPPPPP
f#exact  true detail	OVOOOOOO
f#exact  true detail(-	K\\MPNOPP
f#exact  true food()	M[LOOOPO
f#exact  true food(-	MSRPOPPP
f#exact  true food2	JXOPOPPP
f#exact  true food3	LXOPOOPP
f#exact  true measure	NNOPOXOO
f#exact  true measure()	PMPPPTPP
f#exact comma true detail	ULPPOPPP
f#exact comma true food()	ULPPPPPP
f#unit  false chatter()	OOUOOPOO
f#unit  false detail(-	QMUONPPP
f#unit  false food()	ORVOMOOO
f#unit  false food(-	QOTONPPP
f#unit  false food-)	MVPPMPPP
f#unit  false food2	NOVPNPPP
f#unit  false food3	OMVPOPPP
f#unit  false measure	PSQPPLPP
f#unit  true #02	PTPPPLPP
f#unit  true a	VPPPPKPP
f#unit  true chatter()	MTOPPPPP
f#unit  true detail(-	PSNPPPPP
f#unit  true food()	J]KPOOPP
f#unit  true food(-	OUNPPOPP
f#unit  true food3	IUSPOPPP
f#unit  true seller	KWPPPPPP
f#w0  false a	ZPPPPGOP
f#w0  false detail	TNPPOPPP
f#w0  false detail(-	PWKPOPPP
f#w0  false food()	NQWOMPOP
f#w0  true food1	TMPPPPPP
f#w1  false food()	LXPONPPP
f#w1  false food(-	ORQPOPPP
f#w1  true chatter	TLPPPPPP
f#w1  true detail()	WJPPPPPP
f#w1  true food()	NWOOOOOP
f#w1  true food(-	LWNPPPPP
f#w1  true measure	MOPPPTPP
f#w1size  true detail()	SNPPPPPP
f#w2  false detail()	QRPPOPPP
f#w2  false food(-	OUNPOPPP
f#w2  false food2	VLNPOPPP
f#w2  false food3	LOVPOPPP
f#w2  false unknown3	VLPPOPPP
f#w2  true food()	NVNPOPPP
f#w2  true food(-	JXOPPPPP
f#w2 comma true food()	TLPPPPPP
f#w3  true unknown3	MSPPPPPP
fa  false chatter(-	NWNOOPPP
fa  false detail(-	OZIOOPPP
fa  false food()	GdKOMOOO
fa  false food(-	O^IOMOOO
fa  false food3	LVPPOPPP
fa  false measure	MOPPMXOP
fa  true #w2	OVPPPLPP
fa  true chatter(-	KWOPOPPP
fa  true detail	WLNPOPPP
fa  true detail(-	LXMPPPPP
fa  true food()	H]NPOOPP
fa  true food(-	NXMPNOPP
fa  true food1	ULPPPPPP
fa  true measure	FQPPO\\OP
fa  true measure()	IOPPN\\PP
faunit  false chatter	TQNPNPPP
faunit  false detail	URMONPPP
faunit  false detail(-	PXOOMOOO
faunit  false food()	LZQOMOOO
faunit  false food(-	NWQOMOOO
faunit  false food1	UJSPOPPP
faunit  false food2	RTLPOPPP
faunit  false food3	NXLPOPPP
faunit  false measure	MTNPOROP
faunit  false unknown2	\\KMOOOOO
faunit  false unknown3	KXNPOPPP
faunit  true #02	PUPPPLPP
faunit  true detail(-	MXNPOOPP
faunit  true food()	MVNPOPPP
faunit  true measure	PLPPPVPP
faunit  true unknown2	NTPPPPPP
faunit  true unknown3	ULPPPPPP
faunit comma true detail	VKPPOPPP
faunit with true food()	OHYPPPPP
fenergy  false food()	OVNPNPPP
fmeasure  false detail	NVMPPPPP
fmeasure  false food(-	PQRONPPP
fmeasure  false measure	PMPPOWOO
fmeasure  false measure()	PPPPPUMO
fmeasure  true detail()	MUPPPPPP
fmeasure  true detail(-	NSOPPPPP
fmeasure  true food()	I\\LPPPPP
fmeasure  true measure()	ONPPOUOO
fmeasure  true unknown3	KUPPPPPP
g#01 name 	JOPPXPOP
g#02 name 	MINP]PPP
g#03 name 	MKOP\\ONP
g#04 name 	KLNP\\PPP
g#05 name 	JKOP]PPP
g#unitcup name 	PMMPWPPP
g#w0half name 	MMOPZOOP
g#w2 name 	DKNPdPPP
g#w3 name 	JMOPZPPP
g196 name 	PNKPWPPP
g60 name 	OOMPVPPP
g^ part and	OLXPMPPP
g^ undefined 	a\`FIEXGL
g^ undefined and	aPJNLNMN
g^ undefined colon	ZYGNLQKO
g^ undefined comma	U^HMKTKN
g^ undefined in	aRKOLJNO
g^ undefined line	UTLOONLS
g^ undefined on	\\VINKRMN
g^ undefined stop	R^IMJVLM
g^ undefined with	[VGMKTMN
gaffogato name comma	OMSPPQPP
gafter name 	MNPPUPPP
gair name 	MOMPXPPP
gaiyu name 	LPUPPNRP
galbap name 	YPOPNPLP
galbap name in	VONPMPPP
galmond name 	UJOOORRP
galoo name 	QQMPSQMP
galphonso name 	PNOPTPPP
galpro name 	NPVPMPPP
galpro part 	OPOPPNUO
gamericano name 	SUPPJQMO
gamericano name and	UMOSOMPP
gamericano name with	TUHPOPPP
gamti name 	RSOPKPPP
ganmitsu name with	OKUPPPPP
ganmitsu part 	LNZPLPPP
ganna name 	PVPPKPPP
ganpan name 	QSSPJPOP
gantipasti name 	PNVPOOOP
gappam name with	PQLPSPPP
gapple name 	TSLOONQO
gapple name and	PUOPNQOP
gapple name colon	OPNPRMTP
gapple name comma	TONPPPOP
gapple name on	WNOPONPP
gapple name with	SVLONOOO
gapricot name 	UNPOVPIP
garepa name with	NMXPMPPP
gasahi name 	LOJP]POP
gasparagus name 	RXMPMNOO
gasparagus part 	KPPPVPPP
gavocado name 	NUKPPMVO
gavocado name and	QUNPMLTP
gavocado name comma	OMUPNRPP
gavocado name with	PZGPOPPP
gayam name 	MOPPTPPP
gbaby part 	QKUPORNP
gbacon name 	PPMPSMSP
gbacon name and	PUOPOOOP
gbagel name 	YRQNHNQO
gbagel name and	MVOPLRPP
gbagel name colon	PPRPNNRP
gbagel name comma	UMRPLQPP
gbagel name with	QROPNPPP
gbagel part comma	PUKPPPPP
gbagel part on	MKUPPSPP
gbagel part with	PWJPOPPP
gbaguette name 	VPOQKOQN
gbaguette part comma	OTMPPPPP
gbailey part 	RPNPPPLT
gbajji name 	QOQPNMTP
gbakar name 	RPSPKPPP
gbakar name with	PSMPPPPP
gbake name 	QOUPKPQP
gbake part 	POUPLPMS
gbaked name 	JNNPZPQP
gbaleada part 	ROUPKPPP
gball name 	OTQPOPNP
gball name comma	TSJPPPPP
gball part 	QMUPMPPP
gbanana name 	SUKPNQOO
gbanana name and	SSMPMQPP
gbanana name colon	PSNPMPRP
gbanana name comma	RVNOKROO
gbanana name line	RULPOOOP
gbandung part 	PPMPSPNS
gbao name 	QPTPLRMP
gbao name and	OVOPLPPP
gbar name 	UNWOKQOM
gbar name and	MSOPOTMP
gbar name comma	RLUPLPRO
gbar name with	OIPPXPPP
gbar part 	QOLPVOOP
gbarebell name 	VOSPKONP
gbarebell part 	VPOPPOMP
gbarra name 	PTOPLPPP
gbarra name and	PVPPJPPP
gbaskinrobbin name 	JPPPWPPP
gbaskinrobbin part 	IPOPXPPP
gbath name with	PWJPPPPP
gbatter name 	PKOPVPPP
gbean name 	NPMPUPOR
gbean name comma	LROPTOQP
gbean name with	OVLPPPPP
gbean part 	QPPRMORO
gbeef name 	LKNP[PQP
gbeef name and	OHLP^PPP
gbeef name with	OQIPXPPP
gbeehoon name 	UTKPMPPP
gbeer name 	PPPORNQO
gbeer name and	PSOPNQPP
gbeet name comma	OVMPNPPP
gbelly name and	PLPPTPPP
gbelvita name 	QOOPMLXP
gbento name 	QMUQKPQP
gbento name with	PLTPPPPP
gbento part 	OOTPNPPP
gbento part and	QIVPPPPP
gbento part comma	ONTPPPPP
gberry name 	QROONOOS
gbeurre part 	PPTPLPPP
gbhaat name 	UUIPNPPP
gbhaat name with	PRNPPPPP
gbhaji name comma	OLNPWPPP
gbhakri name 	OUNPNKUP
gbhurji name 	PMSPOSNP
gbhurji name with	PSNPPPPP
gbhurji part 	POVPLPPP
gbibimbap name 	SLSSNOPO
gbibimbap name with	OJWPOQPP
gbibimbap part 	RQTQIPOP
gbibimbap part comma	RTJPPPPP
gbindaetteok name 	NOSPPPPP
gbingo name 	IPPPXPPP
gbira name 	NPLPWPOP
gbircher part comma	PLTPPPPP
gbiryani name 	LQVPGPVO
gbiryani part 	SOTPJPLT
gbiryani part and	OLUPPPPP
gbiscuit name comma	KTOPNQSP
gbite name 	NPTPMQPP
gbite part 	QPMPSPSL
gblack name 	PPLPUPOP
gblini name with	PVNPMPPP
gblintz name with	MOUPPPPP
gblizzard name 	PPVPIPQP
gblt name on	OMVPNPPP
gblt part on	PNSPOPPP
gblueberry name 	URKPOQNP
gboat name 	PKOPVPPP
gbob name 	OONPVONP
gbodega part 	POWPKPPP
gboiled name 	PLSPRPPP
gbol name 	MMSPSPPP
gbolognese part line	PJVPPPPP
gbone name in	ONMPWPPP
gboost name 	LOOPVPPP
gborek name with	NOSPPPPP
gbournvita name with	PJVPPPPP
gboursin name 	PQSPLPPP
gbowl name 	SH_RDSPO
gbowl name colon	WKROMSMO
gbowl name with	PE]POOPP
gbowl part 	PETRVPOP
gbowl part and	NLUPQQPP
gbowl part colon	PJVPPPPP
gbowl part comma	SGYOOQOO
gbowl part line	PG[POPPP
gbox name 	NNVPPPOP
gbran name 	QVOPMOOP
gbratwurst name in	LSMPPTPP
gbread name 	PXLOLPPP
gbread name and	MWOPMRPP
gbread name comma	ORNPQPPP
gbread name with	POKPVRPP
gbread part in	OKVPOPPP
gbreakfast name 	NNUPPPPP
gbreakfast part 	PPUPLPPP
gbreast name and	LVOPOPPP
gbreast name line	QPPPPPPP
gbreast part comma	OQNSNQPP
gbreezer name 	RPTPJPPP
gbrew part 	PPLPRPRP
gbritannia name colon	NPNPYOLO
gbroccoli name 	STLQLNRP
gbroccoli name and	PUOPMPPP
gbroccoli name comma	QQRPLROP
gbroccoli name with	QTKPPPPP
gbroth part 	MPNPVPPP
gbrowny name 	UOQOMOQN
gbrowny name comma	WPOPNNNP
gbrowny name with	QUKPOPPP
gbuchu name 	PUOPKPPP
gbuckwheat part 	PUNPLPPP
gbuddha name 	EPPP\\PPP
gbuldak name 	SNLMYOMP
gbulgur name 	LWOPNPPP
gbun name 	UUJPNOOP
gbun name and	PSPPNPPP
gbun name comma	NPTPUNOM
gbun name with	NNVPOPPP
gbun part 	PPKPUPPP
gburger name 	UOTSJLOP
gburger name and	PWOPKQOP
gburger name comma	TRMPNRPP
gburger name on	VOMPPMPP
gburger name with	PKWPNPPP
gburger part 	ONNQTPPP
gburger part comma	TLRPOQOO
gburger part in	KMSPPUPP
gburrata name 	OWMPLMTP
gburrata name with	OWKPOPPP
gburrito name 	TOQQKNRO
gburrito name with	PGUPTPOP
gburrito part 	POSRMPOQ
gburrito part in	MNRPPSPP
gbutter name 	TQJOTQKS
gbutter name and	KSNOTQPO
gbuttermilk name 	QPSPKPQP
gc name 	NNQPTPPP
gcabbage name 	NVKOOSPP
gcabbage name colon	PPLPUPPP
gcabbage name comma	JPVPPPPP
gcabbage part 	NPPPSPPP
gcaesar name 	OINQWQOP
gcaesar name with	PNVPMPPP
gcaesar part 	OOSTKPPP
gcaf name 	NNOPVPPP
gcake name 	TOONOJWP
gcake name and	UOOPMNRP
gcake name comma	RNNPTPOO
gcake name with	PUQPMOOP
gcalamari name 	RUNPKOPP
gcalbee name 	PLPPTPPP
gcane name 	OOOPVPNP
gcanele name and	KSPPPSPP
gcannelloni name 	TQPPKPPP
gcannoli name with	PMSPPPPP
gcantaloupe name 	SUNOLQNP
gcap name 	TOSOMQLP
gcappuccino name 	VOROKRMP
gcappuccino name with	ULQPOPPP
gcappuccino part 	MOSPSPPP
gcaprese name 	POVPLPPP
gcaramel name 	KJMP]PRP
gcarbonara name 	MQRONPTP
gcarbonara part comma	PMSPPPPP
gcardamom name 	MNPPVPPP
gcarne name with	PMNPUPPP
gcarrot name 	SOLPSROP
gcarrot name and	ONNOXPOO
gcarrot name colon	PPSPMPLS
gcarrot name comma	OTJPRROO
gcarvery name with	PKUPPPPP
gcashew name 	YMLOMPSP
gcashew name comma	TPQPNOOP
gcasserole name with	PJTPSPPP
gcatfish name 	PUOPKPPP
gcauliflower name 	SKLPVPQP
gcauliflower part comma	MPVPNPOO
gcava name 	OONPSORP
gcelery name with	MTJPVPPP
gcereal name 	QOPOQPPP
gcereal name comma	VMOPPOPP
gcereal name stop	UONPNPPP
gcereal part 	PSHPUPPP
gcevich name 	PQTPKRNP
gcha name with	VIQPPPPP
gchaat name 	RKTPNRNP
gchai name 	SPSPJQNP
gchai name on	OOSPOPPP
gcham part 	PTJPSQPP
gchapati name 	PXNPJNRP
gchapati name with	PTLPPPPP
gchawal name 	RRPPMPPP
gchawanmushi name with	OLTPPPPP
gcheddar name and	PJOPWPPP
gcheddar name with	NVLPPPPP
gcheerio name with	PTMPPPPP
gcheese name 	QOJOUPRO
gcheese name and	OMMPWOQP
gcheese name line	OVLPOROP
gcheese name on	PJSPTPPP
gcheese name on a	PPVPKPPP
gcheese part 	TNLPTNQP
gcheese part on	NMTPNTPP
gcheeseburger name 	JQXRKPPP
gcheeseburger name and	LQPPNUPP
gcheeseburger name comma	PRMPTONP
gcheesecake part on	TPPPOMPP
gcheeto name 	MNMPXPPP
gchef name 	PLLPXPPP
gcherry name with	NMVPOPPP
gchestnut name 	MOSPMOUP
gchicken name 	KPHRYPRP
gchicken name and	LPMOXQOP
gchicken name comma	ORKPVRNO
gchicken name in	RNTPPMPP
gchicken name madewith	PMSPPPPP
gchicken name with	NVJPSQPP
gchicken part 	MPRQRONQ
gchicken part comma	QPPPOLRR
gchickfila name 	OMNPVPPP
gchikuzenni name 	RSNPMPPP
gchikuzenni part 	PPQPNPLU
gchilaquile name with	PXHPPPPP
gchili name 	NLKP[RLS
gchili name madewith	PNSPOPPP
gchili name with	OWLPOPPP
gchilla name 	PQPPPLUP
gchip name 	PSOPMORP
gchip name and	RUNPJRPP
gchip name with	OYLPMPPP
gchip part 	QPKPTPOS
gchipp name 	MPMPVPPP
gchirashi name 	UPPPNPNP
gchobani name 	NPMPUQOP
gchocolate name 	SLGPYPRO
gchocolate name and	QJNRSQPP
gchocolate name madewith	OOKPXOPP
gchocolate name stop	QKOPVPPP
gchocolate name with	OPNPUPPP
gchocolate part and	MNYPNPPP
gchoi name 	MTNPQPPP
gchop name 	LUPQMQPN
gchop name with	NYIPPPPP
gchop part 	NPLPVPPP
gchopped name 	PMOPTPPP
gchow name comma	ONTPPPPP
gchow part 	KPVPPPOP
gchowder name with	PULPPPPP
gchowder part 	OOUQLPPP
gchunk name 	NKWPOPPP
gchunk part 	PUPPKPPP
gchurro name 	QLNRSNRP
gchutney name 	OZMOJQOP
gcinnamon name 	PJNPXQOP
gclam name with	POKPVPPP
gclaw name 	PNSPLRRO
gclementine name 	YRNPIQNP
gclif name 	LPOPVPNP
gclif name and	LTPPNRPP
gcluster name 	MPPPPPTP
gcocktail name 	OLUPPPPP
gcoco name 	NNPPUPOP
gcoconut name 	PLNPVNRP
gcoconut name comma	MPLPTQOS
gcod name on	TPPPPLPP
gcod name with	PUIPRPPP
gcoffee name 	RSTNHQPP
gcoffee name with	OTNPPQOP
gcoffee part 	ONMOWPPO
gcoke name 	XMMPMPOR
gcoke name and	VPPPPKPP
gcola name comma	PQKPUPPP
gcold name 	OMOPUPPP
gcole name 	MNOPVOQP
gcoleslaw name 	RVNPJPQP
gcombo part comma	PNSPPPPP
gcongee name 	QVMPJSOP
gcongee name with	NUMPOQPP
gconnoisseur name 	OOOPUPOP
gcooked name 	MGNP\`PPP
gcooky name 	POMOPNWO
gcooky name comma	ONLPYOPP
gcooky name stop	QQOPPPOP
gcooky name with	TNLPUOPP
gcooky part 	MPPPTPPP
gcorn name 	SPNNSNOQ
gcorn name on	MMOPXPPP
gcornflake name with	PWKPOPPP
gcotta name 	TPPPLPPP
gcourgetti name 	PWOPKPPP
gcouscous name 	OOSPOQKS
gcouscous part 	LTNPRPPP
gcrab name 	NKNPWORP
gcrab name with	OVLPOPPP
gcracker name 	TPOONPQP
gcracker name and	NUOPKQQP
gcracker name comma	OULPOPPP
gcracker name with	PRMPQPPP
gcream name 	PNOPTPNR
gcream name comma	RXNPLONO
gcream name with	NUPPNQPP
gcream part line	PKUPPPPP
gcrepe name 	TPROMNQP
gcrepe part 	OOWPKPPP
gcrisp name 	TQTPIPOO
gcroissant name 	\\RNOIJRO
gcroissant name on	TPOPONPP
gcrumble name with	PWJPPPPP
gcrumpet name 	WQOPJPPP
gcrumpet name with	NWLPOQPP
gcu name 	PMOPTPPP
gcucumber name 	OPLQUQOP
gcucumber name comma	OYJPNROO
gcucumber name with	LUOPQPPP
gcuisine name 	OMOPWOQN
gculture name 	PMNPWOOP
gcupbap name 	PNVPLPPP
gcupbap part 	VPKPOPPP
gcupcake name 	TPOPMPQP
gcupcake name with	OKVPPPPP
gcurd name 	QJNPWPPP
gcurry name and	RSPPJPRP
gcurry name comma	QQHOXPPO
gcurry name with	SPNPRNPP
gcurry part 	POTRMPOP
gcurry part in	PNTPPOPP
gcustard name 	MLOPXPPP
gdaging name 	WOLPNPPP
gdahi name 	PVOPLPPP
gdaikon name 	PTOPMSNP
gdakgalbi name 	SPPPMPPP
gdakgalbi name with	LXNPNPPP
gdakgalbi part 	OOUPMPPP
gdakjuk part 	VOLPPPPP
gdal name 	QWNPKRNP
gdal name comma	PRNPOPPP
gdal part 	PQNPSPPP
gdal part and	PLTPPPPP
gdaliya name with	PMTPOPPP
gdanhobak name 	SPLPPLTP
gdanish name comma	KPOPTPTP
gdate name 	VLMOTNPP
gdate name with	PVLPOPPP
gdaveshotchicken name 	ONOPTMRP
gday name 	PNVPLPPP
gdaz name 	PLPPUPPP
gdeal name 	POYPHPPP
gdeal part 	POMPUPPP
gdeal part comma	OLWPOPPP
gdecaf name 	PLOPVPPP
gdecaf name comma	OOJPXPPP
gdecaf name with	PPLPVPPP
gdeopbap name 	WNQPMMPP
gdevil name on	MPPPTPPP
gdiner part comma	PKUPPPPP
gdinner name with	PG\\PNPPP
gdip name 	MTNOMSNS
gdog name 	UOPPNRLP
gdon name 	VOSPJNPP
gdon part on	PKUPPPPP
gdorito name 	KOQPUPRO
gdosa name 	UQQPJKTP
gdosa name with	QTMPOPPP
gdosirak name 	OOTPMPPP
gdouble name 	LPSPSQNP
gdouble name comma	OMWPMSNP
gdough name 	ROOPRPNP
gdoughnut name 	ZMOPKOQP
gdoughnut name and	PRPPNPPP
gdoughnut name with	PJUPRPPP
gdouhua name with	PWMPMPPP
gdr name 	PNNPUPPP
gdressing name comma	LRLPVPPP
gdressing name with	PNMPVPPP
gdried name 	PMNPUPPP
gdrink name 	POSOMQQP
gdrink name colon	KPKP\\PPP
gdrink part 	QPLOTPPP
gdroetker name 	OMJPZPPP
gdrumstick name comma	KPKO\\PPP
gdry name 	PKOOYOOP
gdumpling name 	USLMNORP
gdumpling name comma	VPKPOPPP
gdumpling name with	QXHPPPPP
gdunkin name 	PMOPWMPP
gdurian name 	XNNPMMSP
gedamame name 	QVLPLSMO
gedamame name in	JPVPPPPP
gegg name 	RUJOQOQO
gegg name and	QRLORPPP
gegg name comma	SVMOJROP
gegg name line	RWLPOPMP
gegg name on	NRNPSQOP
gegg name stop	URMONRNO
gegg name with	RTKPQPPP
gegg part 	MNPPVPPP
gegg part comma	QSKPOPQP
geggplant name with	PQKPTPPP
geggplant part 	MPSOQPPP
gehomaki part 	OPYPIPPP
geinspanner name comma	PLUPPPPP
gelite name 	POMPWMPP
gempanada name 	OPNPOOVP
genchilada name 	UNNPPPPP
genchilada part 	RPKPSPPP
genergy name 	OOVPKORP
gespresso name 	XOPONMOP
gespresso name with	QULPNPPP
gew name with	SRKPPPPP
gextra name 	PMOPYOKP
gezekiel name 	NOOPUPNP
gezme name 	OVPPKPPP
gfafda name 	PTPPLPPP
gfage name 	HPMP\\NRP
gfah name 	OOUPNPPP
gfalafel name comma	RUMPMPPP
gfalooda name with	PJWPPPPP
gfalooda part 	OPWPJPPP
gfamous name 	KNNPZPPP
gfan name 	PJXPMQOP
gfan part 	QMMPUPPP
gfashioned part 	OPTPMPOP
gfeta name 	RLLPVOQQ
gfever name 	LOPPUPPP
gfiber name 	OPPPZMJP
gfigure name 	FMPP_POP
gfillet name comma	NTPPNROP
gfinger name comma	OQKPUPRP
gfish name and	ONOPUPPP
gfish name with	PNMPVPPP
gfishcake name with	PTLPPPPP
gfit name 	POOPTPNP
gfiveguy name 	PNOPWNOP
gflake name 	UPNPNQOP
gflake name with	PXIPOROP
gflan name comma	POLPUPRN
gflapjack name 	RPOPLMVP
gflatbread part and	PKVPPPPP
gflip name 	PNVPLPPP
gfloat name with	PJVPPPPP
gfloss name 	PQLPSPPP
gflour name comma	JPRPUPPP
gfoam name 	PIOPXPPP
gfoo part 	PNVPLPMS
gfrancomanca name 	MPPPWONP
gfranky name with	NMUPPPPP
gfrappe name 	POSPNPQO
gfrappuccino name 	PNTPKOUP
gfrazzle name 	OOMPVPPP
gfresh name 	OKOPWPPP
gfreshly name 	PMOPUPPP
gfried name 	NLOPXPPP
gfrittata name 	NURPHPSP
gfritter name 	TSJPOMSP
gfroyo name with	PTLPPPPP
gfrozen name 	PJPPWPPP
gfru name 	PMNPUPPP
gfrugra name 	PQRPLNRP
gfruit name 	JKSOYPPP
gfruit name comma	RSIPVLPP
gfruit name with	OMOPWOPP
gfry name 	USLOKLTQ
gfry name comma	OTKPRRNQ
gfry name in	MUOPPQOP
gfry name with	PSKPSPPP
gfry part stop	PPPPPOKW
gfu part 	JPTPRPPP
gfun name 	UROPKNRP
gg name 	POPPSONP
gga part 	OOTSJPPP
ggai name comma	PKUPPPPP
ggammon name 	SSOPKOQP
ggaraetteok name 	VPKPPNRP
ggarlic name 	OMOPVPPP
ggarlic name comma	PPSPMPPP
ggazpacho name 	QMTPNPPP
ggelato name 	SNUPNOMP
ggelato name and	MTOPOQPP
ggelato part in	KSOPPSPP
gghee name 	UROPJPPP
gginger name 	RINPWPPP
gglory part 	PPWPJPPP
ggnocchi name 	XSMPOPIP
ggnocchi name comma	PTNPNORP
ggnocchi name in	NNWPNPPP
ggnocchi name with	NYJPNQPP
ggo name 	RPSPLPPP
ggo part 	WPMOOPOO
ggold name 	OMOPUPPP
ggoldfish name 	PTRPKPPP
ggood name 	LMOPYPPP
ggoreng name with	NQOPOUOP
ggousto name 	POKPVPPP
ggozleme name 	PNUPMPPP
ggozleme name with	PTLPPPPP
ggrade name 	PNPPVMPP
ggranola name 	UTLPLNQQ
ggranola name and	QUOPLPPP
ggranola name comma	QRQPLPRN
ggranola name with	PWJPOQOP
ggrape name 	YMOOLORO
ggrated name 	PLPPTPPP
ggreen name 	NPOOVPLR
ggreen name comma	LQPPSQOP
ggreen name stop	MKOPYPPP
ggrey name 	PLMPYNPP
ggrill part and	OKUPPPPP
ggs name 	NOOPWONP
gguan name 	PLNPWPPP
gguava name 	OKOPXPPO
ggui name 	UNNPOMSP
ggukbap part 	SNRPNPPP
ggum name 	PMVPMPPP
gguo name 	LNVPPPPP
ggyg name 	ONOPVOOP
ggyro name 	PNPPTOPP
ggyro name with	NJXPPPPP
ggyro part 	MPTSLPPP
ggyudon name 	QQQPLNSP
ghaidilao name 	PPVPJPPP
ghaitai name 	MNOPVPPP
ghalloumi name 	RTLONQNR
ghalloumi name and	PMOPUPPP
gham name 	PNLPUROP
gham name and	OIMP\\PPP
gham name comma	PQSPMPPP
ghamburger name comma	ORLPUPOO
ghash name 	PRTPKPPP
ghash part with	OTLPPRPP
ghashbrown name 	QSNPMMUP
ghashbrown name comma	PQKPTPPP
ghazelnut name 	PKPPUPPP
gheinz name 	OOOPUONP
ghellofresh name 	POKPVPPP
gheytea name 	MKUOVOOP
gheytea part 	PSPPMQPP
ghiyayakko name 	PUOPMSMP
ghokke name 	PVPPJPPP
ghole name with	PVKPPPPP
ghole part in	NKWPOPPP
ghomemade name 	PNPPSPPP
ghoney name 	NMLPZPOQ
ghoneycomb name 	TONPOPPP
ghong name 	OMOPVPPP
ghorlick name with	PKUPPQPP
ghoroyoi name 	RLVPLOQP
ghot name 	MMOPYOOP
ghotdog name comma	OPUPLPPP
ghotdog part and	PSJPSQPP
ghotdog part in	LNRPPTPP
ghsp name 	POWPKPQO
ghuajuan name 	PUPPKPPP
ghuevo name 	OOMPXMPP
ghummus name comma	QUKPOQPP
ghummus name with	PWJPOPPP
gice name 	LQPPRPOR
gicecream name 	QQOPNORP
gicecream name in	WOPPOKPP
gicecream name with	MULPPRPP
giced name 	MLNP[PPP
gidli name 	NOPPPMVP
gidli name madewith	PJVPOPPP
gidli name with	OYIPOPPP
gimmunity part 	PPUPKPPP
ginjera name 	NVNPOPPP
ginside name 	PMPPVONP
ginstant name 	PLPPUPPP
gipa name 	XPOPNPLP
gipa name comma	UONPNMSP
gjagariko name 	PPXPHPPP
gjalebi name 	XOMPLPPP
gjalna name 	PMMPUPPP
gjam name 	QUNPNRLQ
gjambalaya name 	VNQPNNNP
gjapchae part 	SPPPNPPP
gjatz name and	PTOPMPPP
gjelly name 	NNSPSPNP
gjelly name comma	PNMPUQPO
gjelly name on	OPRPTKPP
gjelly part line	PLUPPPPP
gjerky name 	RSOOMQPP
gjerry name 	PNNPUPPP
gjianbing name 	MUPPMPPP
gjicama name 	MVPPMRNP
gjinro name 	JNOPWPRP
gjjamppong part 	OOWPKPPP
gjjigae part 	PNWPKPPP
gjjimdak part 	MPTPOPMS
gjokbal name with	MUNPPPPP
gjollof part 	NPMPUPPP
gjuice name 	PMTPOORO
gjuice name and	NWLPOROP
gjuice name colon	OPKPVOSO
gjuice name with	OE[PQQPP
gjuice part 	MLTPQQSO
gjuice part and	PHXPPPPP
gjuice part comma	NKWPPPPP
gk name with	OUMPOPPP
gkachori part 	WOLPNPPP
gkadha part 	OPWPKPPP
gkadhi name 	NVQPJQPP
gkaisendon name 	TPQPKPPP
gkakigori name 	PPWPJPPP
gkale name 	QQLPTQMP
gkale name comma	NSPPOPPP
gkalguksu part 	PPSPMPLT
gkari name 	PPOPLPVP
gkat name 	QLTPPPOP
gkatsu name 	NKPPXOPP
gkatsu part 	PPLPUPPP
gkaya name 	PLPPTPPP
gkazunori name 	PNPPVNNP
gkcal name 	LNSPSOQP
gkebab part 	OPQPQPPP
gkefir name 	RUOPKOPP
gketchup name 	TROPKPQO
gkfc name 	LMSPXNNP
gkhachapuri name 	MPTOPPOR
gkhachapuri name comma	TMQPNPPP
gkhichdi name 	QRSPJNTO
gkhichdi name with	PVJPPPPP
gkid name 	KPPPPPVP
gkielbasa name 	PSPPMPPP
gkimbap name 	QPTPJLUP
gkimbap part 	QNUPMPPP
gkimchi name 	PYKPMQOP
gkingsmill name 	NOOPUPOP
gkinpira name 	OPSPMOMU
gkinpira name comma	QSNPOOOP
gkitkat name 	TORPNPNP
gkiwi name 	SOPOLQSP
gkiwi name comma	VRKPNPPP
gkiwi name in	SNPPPPPP
gkombucha name 	SMWNKPPP
gkongguksu name 	SPRPKPPP
gkopi name 	ORLPTQOP
gkorma name colon	UPMPNPPP
gkronenbourg name 	PNNPTPPP
gkueh name 	QMUPONRP
gkueh name comma	OLVPNPPP
gkulcha name 	PTOPLMSP
gkun name 	NNYPKPPP
gkurkure name 	ONSPMPTP
gkwayteow name with	PLTPPPPP
glababdar name 	NQPPPULP
glabneh name 	PVMPMPPP
glady name 	LOOPVPPP
glager name with	VOOPOMPP
glaksa name 	QPQQMOSO
glaksa name with	RJUPOPPP
glaksa part 	SOJPTPPP
glamb name 	LNRPVPPP
glamb name and	QKOPVPPP
glamb name comma	ORJPUPPP
glarge name 	NONPURNP
glasagna name 	WSOOJLQP
glasagna name comma	TRKOOPQP
glasagna name with	TQIPRQPP
glassi name with	PIWPPQPP
glassi part and	PKUPPPPP
glatke part 	NPTPNPPP
glatte name 	XNTRDQPO
glatte name and	WPPPOKPP
glatte name comma	RPNPOQSO
glatte name with	UJVPONPP
glatte part 	NQPPUONP
glawson name 	NNOPVPPP
glay name 	MKKP\\PPP
gleaf name 	NTNPPTMP
gleek name 	OMOPUOQP
gleek part 	LPPPSPLU
gleeuwen name 	OKPPVNRP
glemak name 	PQQTKPPP
glemon name 	MIPPZQOP
glemon name and	OMOPUPPP
glesserevil name 	MOMPVPPP
glettuce name 	MUKPSQOP
glettuce name comma	QSLPOPPP
glight name 	PKOPVPPP
glight name and	PMPPTPPP
glime name 	RIOPXPNP
glimeade name 	NMSPOSPP
glindor name 	SLSOOQOP
glinguine name 	KRRONPVP
gllaollao name 	LPVOMOTP
glolly name madewith	LOUPPPPP
glongan name 	TOMPNQRP
glontong name 	SRRPJPPP
glorraine name 	PQOPLOUP
gluckin name 	OMMPXPOP
glunch name 	POLPUPPP
gluwei name 	POTPLPPP
gmac name 	UPPKMPSO
gmac name and	PNPPTPPP
gmacaron name 	XQQOIPOO
gmacaron part 	OPKPUPPP
gmacchiato name 	NOWPLPPP
gmacchiato part 	RPUPLPNP
gmackerel name 	LUQPLRPP
gmackerel name and	PKPPWPPP
gmackerel name on	OUOPLQPP
gmadeleine name comma	JSPPPTPP
gmaggi name 	MOOPTSOP
gmaggi name with	OWJPOQPP
gmaki name 	PMOPSLTP
gmalatang name 	NMZPLPOP
gmalatang part 	RNTNPOOO
gmanchurian name 	OOUPLQOP
gmandarin name 	LTNPONUO
gmandu name with	PLTPPPPP
gmango name 	SMMQTNPP
gmango name comma	URLPLNTP
gmangu name 	PVLPNPPP
gmantou name 	QQOPOVKO
gmaple name 	PKNPWSMP
gmarg name 	UQNPNPOP
gmargherita part comma	NMRPPSPP
gmarinara name with	PJVPPPPP
gmarksandspencer name 	LMOPYPPP
gmartini name with	QMTPOPPP
gmasala name 	OPNPPWKP
gmash name 	PSTPIQOP
gmash part and	PJVPPPPP
gmaska name in	PSMPPPPP
gmatcha name 	LLQPVOQP
gmatcha part 	RLQPPSNP
gmate name 	POXPIPPP
gmatzo name 	NWNPMPPP
gmayonnaise name 	MMKPZQQP
gmcdonald name 	PJOPYPOP
gmeal name 	NNVPNPQO
gmeal name on	WNNPPMPP
gmeal name with	PIWPPPPP
gmeal part 	OLTPPPMR
gmeat name 	PNNPTNRP
gmeatball name 	OPLPTPQP
gmeatball name with	PXJPOPPP
gmeatloaf name madewith	PPLPTPPP
gmee name 	MOUSLPPP
gmee name with	SKSPOPPP
gmee part 	QMURMOOP
gmeiji name 	NQOPUONP
gmeiji name colon	PPPPTMPP
gmein name 	QPMRNROO
gmelon name 	OUMPLNRS
gmelon name comma	PPLPUPPP
gmelt name 	TRPPHOSO
gmelt part 	SMLSQPPP
gmendocinofarm name stop	PLPPUPPP
gmerlot name with	VNLPOPPP
gmess part 	POUPLPPP
gmezze part 	PPUPLPPP
gmi name 	RMPSNPQO
gmi name with	PMSPPPPP
gmian name 	QPQRLPPP
gmian name with	PMUPOPPP
gmilk name and	KWLOPSOO
gmilk name colon	OPIPXOOR
gmilk name stop	OSMPONTP
gmilk name with	TIQPRPPP
gmilk part 	TPMRPPNP
gmilkshake name 	SORNMOSO
gmilkshake name with	PHYPPPPP
gmilkshake part 	VPOPKPPP
gmillet name 	PKPPUPPP
gmince name 	PSPPMQOP
gmince name and	PUPPKPPP
gmince part 	RTOPKPQP
gminestrone name 	UNUPKPNP
gminestrone part 	MPTPMPUN
gmini part 	PPVPMNPP
gmint name 	PJOPWPPP
gminute name 	NNOPUPPP
gmisfit name 	PNLPUPPP
gmiso name 	OOLPVSMP
gmix name 	TOPPMPPP
gmochi name 	UKNPRNRP
gmochi name with	LSQPPPPP
gmochi part 	XONONOOO
gmocktail name 	OOSPNPPP
gmoco part 	PPTPLPOR
gmojito name 	VMRPPQKP
gmojito name with	OLTPPQPP
gmojito part 	PPVPKPPP
gmomo name 	LQUPNPPP
gmomo name with	PTMPPPPP
gmonsieur part 	POVPKPPP
gmorning part 	ONTPOPPP
gmortadella name and	PLPPTPPP
gmozzarella name 	QOMPTPNP
gms name 	NQRPMOTP
gmuesli name 	PXMPLORP
gmuesli name with	OXLPNPPP
gmuesli part 	POVPLPPP
gmuffin name 	RVMOKSON
gmuffin name comma	NMLPYPPP
gmuffin part 	PMSPOPTM
gmuffin part and	PHXPPPPP
gmusashi name 	ONNPTPPP
gmuscat name 	SLPPPNTP
gmushroom name 	RNJPWRMR
gmussel name in	MPUPOPPP
gnaan name 	PSOPNUJQ
gnacho name 	TQMQNNPQ
gnacho name comma	RKQRQMRO
gnacho part 	PJWPNQNR
gnaengmyeon name 	OMWPMPPP
gnando name 	OLNP\\MNP
gnasi name 	NZMPJNTP
gnatto name 	QWNPJPPP
gnatural name 	POLPTPPP
gnature name 	LPNPVPPP
gneck name 	VOMPNPPP
gnectarine name 	UQOPMMQP
gneep name 	PTPPLPPP
gnigiri name 	SQNPMMSP
gniuroumian name 	UPPPPLPP
gno name 	POOOWLPP
gnonfat name 	NMOPXPPO
gnongshim name 	PPPPTLPP
gnoodle name 	UOTOKLQP
gnoodle part line	NVMPPPPP
gnoodle part with	OVKPOQPP
gnugget name 	RRNPMOSO
gnugget name comma	ORQOMNTP
gnut name and	OJPPVQPP
gnut name comma	NNNPWPPP
go name 	NONPWNPP
go name with	PMTPPPPP
go part 	UOQPKORO
goat name 	UQOOQMOO
goat name colon	OPRPOROP
goat name comma	VVIPLPQO
goat name line	OVLPPPPP
goat name with	NYKPPPPP
goat part 	QLUPLQQO
goat part and	OJWPPQPP
goat part comma	PGWPPTOP
goat part line	OMTPPQPP
goat part with	PUNPOPPP
goatcake name 	NUMPOLTP
goatcake name with	OWKPOPPP
goatmeal name 	TTPQJQMP
goatmeal name and	VOSPKMPP
goatmeal name in	PIXPPOPP
goatmeal name madewith	QKUPQPPP
goatmeal name with	OVMPNQPP
goatmeal part 	RRFPVQOP
goatmeal part line	PLTPPPPP
gochazuke name 	PMUPOPPP
gochazuke name comma	OMVPOPPP
goden name 	PKWPNNRP
goil name 	QSMPMNRR
goj name 	MLSSOQRP
gokonomiyaki name 	LMWPMPQR
gokonomiyaki part 	PPRPNPPP
gold name 	LNOP[PMP
gold name colon	PPPPTMPP
golipop name 	PNWPLPPP
golipop part 	PPLPTPPP
gomelette name 	YPMOJTMO
gomelette name madewith	PMPPSQPP
gomelette name with	OQKPUQPP
gomelette part 	PSKPRPPP
gomurice part 	OPKPVPSN
gone name 	OOPPWOLP
gonigiri name 	SVNOJPPP
gonigiri name with	OKWPOPPP
gonion name 	JSMPXOPO
gorange name 	WPMOPOOP
gorange name comma	SPOPMPNS
gorange name stop	TROPOLPP
gover name 	OLNPWPPP
goyster name with	PJVPPPPP
gozoni name with	PLTPPPPP
gpack name 	SPSPLPNP
gpack part 	PPSPMPLT
gpadang name 	RLXPLOOP
gpadang part comma	PKUPPPPP
gpan name 	OROOQNRP
gpancake name 	QPOQLRQP
gpancake name colon	RRKPPOSP
gpancake name comma	VRMPLOQP
gpancake name madewith	QNSPNPPP
gpancake name with	PZJPNPPP
gpaneer name 	QNNPRTLP
gpanera name 	NOTPVLNP
gpanera part 	POJPXPPP
gpanettone name with	PULPPPPP
gpani name with	PLUPPPPP
gpanini name with	PKUPPPPP
gpanini part 	QNUPMPPP
gpanzanella name 	KQUPOPPP
gpanzanella part 	PPMPTPRN
gpapajohn name 	MOSPRPPP
gpapaya name 	OUMPOOQP
gparatha name with	NVLPOQPP
gparfait name 	SNUPKPOP
gparfait name with	PKVPPPPP
gparfait part 	PMVPMPPP
gparmesan name 	QROPNTMO
gparmesan name with	LSMPPTPP
gparotta name 	PUQPKMSP
gpasta name 	SPQOONRN
gpasta name and	OVPPKQPP
gpasta name comma	NVNPNROP
gpasta name madewith	PMSPPPPP
gpaste name 	OVLPOPPP
gpastrami name on	OMNPWPPP
gpastry name comma	NNNPXNPP
gpasty part 	SPRPLPPP
gpatty name 	RTLPNSNP
gpatty name and	LUNPPQPP
gpav name 	UWLPIPPP
gpav name colon	PNUPOPPP
gpav name comma	PJVPPQOP
gpav name with	QKUPORPP
gpav part in	LKUPPUPP
gpav part with	OKVPPPPP
gpavlova part 	PPUPKPPP
gpea name 	SPKPRPOP
gpea name and	NTNPOROP
gpea name comma	MQNPTOOR
gpeach name 	QMMOVPOP
gpeach name comma	WPPPMLPP
gpeach name in	NNXPLPPP
gpeanut name 	WLLORPOQ
gpeanut part 	KPSPSPPP
gpear name 	SPNOQRLP
gpear name comma	SQRPLOPP
gpear name with	PTLPPPPP
gpecan name 	VJOPVMOP
gpenfold name 	MNPPVPOP
gpepero name 	PPWPJOQP
gpepper name 	PNIOXROP
gpepper part and	OOWPKPPP
gpepsi name 	NNMPVPRP
gpesto name 	PONPSPLU
gpho name 	[NMPNPNP
gpho name and	USOPMLPP
gpho name comma	VMOPOPPP
gpho name with	QKVPNPPP
gphulka name 	PUNPMPPP
gpickle name 	PWNPMRLP
gpickle name on	PKOPVPPP
gpickled name 	PNPPSPPP
gpidan name 	NOOPTPPP
gpie name 	MPNPOQVO
gpie name comma	RLOPTORO
gpie name in	VPJPPPPP
gpie name with	NVNPNPOP
gpie part 	MMSOTPNR
gpie part and	UNVPLKPP
gpie part comma	SUKPPNQO
gpig name comma	PMTPPPPP
gpilgrim name 	PNLPWPPP
gpineapple name 	OMNPXPOP
gpinkberry name 	IPSPSOQP
gpistachio name in	KPXOOPPP
gpita name 	QUNPKRNP
gpita name with	PNTPOPPP
gpithla name 	PVPPJPPP
gpizza name 	SLPSNOQO
gpizza name comma	MOMPYNPO
gpizza name in	WPNPPNNO
gpizza name stop	SMRPOMSO
gpizza name with	LLRPVPPP
gpizza part 	NOVOOPOP
gpizza part and	RMUPMPPP
gpizza part comma	PUPPLPPP
gpizza part on	NPUPPNOP
gplain name 	PKOPVPPP
gplate name with	OKXPNQPP
gplate part 	NNORSPRN
gplatter name with	PKUPPPPP
gplatter part 	POTPMPPP
gplayabowl name 	KOPPUPPP
gploughman name with	PHXPPPPP
gpng name 	PKXPNPPP
gpng part 	ONVPPMPP
gpocket name 	TMSPPPMP
gpoha name 	RROQMNRP
gpoha name with	PVKPPPPP
gpok name 	POUPLPPP
gpoke name 	LOOOWPOP
gpoke part comma	PIVPPPPP
gpomfret part 	OPUPLPPP
gpongal name 	PRPPLOSP
gpop name 	RRRPKQPO
gpopcorn name comma	LOQPSNRP
gpopcorn name with	QPLPTPPP
gpopcorn part 	LPPPUPPP
gporchetta name and	POPPRPPP
gpork name 	ONKPYOPP
gpork name and	OINP[PPP
gpork name with	QOKPWOPP
gpot part with	PUKPPPPP
gpotage name 	PJOPWPPP
gpotato name 	QVKPQOOO
gpotato name and	PMMRSRPP
gpotato name comma	OQMOVOPQ
gpotato name in	XPLPPMPP
gpotato name madewith	PLOPUPPP
gpotato name with	RVHOQQOO
gpotato part and	NOVPNPPP
gpotato part comma	MQVPMPPP
gpotpy name with	UOQPPKPP
gpotpy part 	KPOPWPPP
gpoutine part 	POWPKPPP
gpowder name 	PTOPMPPP
gpret name 	NMNPWPPP
gpretzel name 	UOPNQRLP
gpretzel name comma	LOKPZPPP
gpretzel name with	PUNPNPPP
gprince name 	LNNPXPPP
gpringle name 	MOTPKPUP
gpro part 	XNOOOOMP
gpropercorn part and	OPNPTPPP
gprosecco name 	XNLPONRO
gprotein name 	OKVPWOKP
gpudding name 	QORPNQPO
gpudding name colon	PMSPPQOP
gpudding name comma	OQQPNMUO
gpudding name with	OVLPQPPP
gpudding part comma	NJXPPPPP
gpudding part in	PKUPPPPP
gpuff name 	QQSPINTP
gpuff part 	QPLPSPPP
gpukka name 	PNOPVNOP
gpulao name 	OWOPKRMP
gpumpkin name 	NPLPVQOP
gpumpkin name and	PLPPTPPP
gpupusa name with	MUOPPPPP
gpuri name 	NXQOIORO
gpuri part 	OPMPTPPP
gpuri part colon	PLUPOPPP
gputtu name 	PVPPJPPP
gqingtuan name 	PNVPLNRP
gqingtuan part 	QPJPVPOP
gquaker name 	PMNPUPPP
gquesabirria name with	LTOPPPPP
gquesadilla name 	VOQOOMPO
gquesadilla name comma	VPJPPPPP
gquesadilla name with	PNSPPRNP
gquesadilla part 	PPKPUPPP
gquesadilla part comma	PQOPPPNR
gquesadilla part in	PMSPPPPP
gquest name 	OMOPVPPP
gquich name 	STLPNORP
gquich name with	PVKPPPPP
graisin name 	TQOPPPNP
graita name 	RUMPKTLQ
gramen name 	SOSRLNQO
gramen name in	VNOPPNPP
gramen name with	TLPPQPPP
gramen part 	RLVOOPOO
gramen part with	OTKPPRPP
gramyeon name with	PVJPPQPP
graspberry name 	NMLPYSNP
gratatouille name 	PRTPJPPP
gravioli name comma	OMWPMPPP
graw name 	OJMP_OMP
graw name colon	OOFP\\PPP
graw name comma	OOLPVPPP
gready name 	LONPXPPP
grebus part 	PPLPTPPP
gred name 	KNOPWPPP
greese name 	RNQPVPJP
grefresher name 	PPUPLPPP
grendang name 	UPNOOOOP
greuben name 	POUPNNPP
greuben name with	LORPPTPP
greuben part 	POXPJPPP
grhubarb name 	PTPPLPPP
grhubarb name and	PLPPUPPP
grhubarb part 	JPPPWPPP
grib name 	OONPTPPP
grib name with	PVKPOPPP
grice name 	WUMPHMOT
grice name and	RRNOOQOP
grice name colon	PNRPPNRP
grice name comma	NTLOQOPS
grice name in	XOLPOPOO
grice name line	WQNPNLRO
grice name madewith	RMNPRPPP
grice name on	UPMPPPPP
grice name stop	QLUPOPPP
grice name with	MQJOZOOO
grice part 	SMQPQQNO
grice part and	MKYPPPPP
gricotta name with	OUMPPPPP
gring name 	NVPPKPOR
grisotto name 	TNQOLPQP
gritz name 	QPOPMUNP
groasted name 	NNNPVQOP
groasted name with	PTJPRPPP
grobinson name 	PNLPVPPP
grojak name 	QNTPKORP
grojak name with	PLTPPPPP
groll name 	TOPRHQSO
groll name and	LYNPMRPP
groll name colon	PNUOOMRO
groll name with	NMZPMOPP
groll part 	PMQOSPLR
groll part in	UMSPPKPP
grooibo name 	PLPPUPPP
groot name 	PJOPXPPP
grose name 	SLNPTRMP
groti name 	QYKPKQOP
groti name and	OQPPPPPP
groti name with	PTKPRPPP
groyale name comma	NMVPOPPP
grum name and	PLOPVPPP
grxbar name 	PLUPOPPP
grxbar part 	PPJPVPPP
gryvita name 	OVLPMOSP
gryvita name with	OWLPOPPP
gsabich part 	PPSPMPPP
gsabzi name 	OSQPKTKS
gsagu name 	UQOPNPLP
gsalad name 	RNTQNRLO
gsalad name and	RRLTMQOO
gsalad name colon	PLWPNROO
gsalad name comma	ROMOSRPO
gsalad name madewith	OKPPWQPP
gsalad name on	MPNPVOPP
gsalad name stop	TOPPNPLS
gsalad name with	QD\\OQOOP
gsalad part 	NEXTQOOQ
gsalad part and	QORONPPP
gsalad part comma	PI[ONPNQ
gsalad part line	PJWPOPPP
gsalad part stop	QRNPPQLT
gsalady name 	MMOPWPPP
gsalami name 	PXMPKPPP
gsalat name 	KOSPOOUP
gsalmon name 	RRKOUOOO
gsalmon name comma	QPKPUQOP
gsalmon name on	PVMPNPPP
gsalmon name with	SVIPOPPP
gsalt name 	MJLP_OOP
gsaltado part 	SOPPOPPP
gsaltine name 	TNOPNNSP
gsamanco part 	WPLPPPNP
gsambar name 	QSNPNPPP
gsamgyetang name 	SOQPKPQP
gsamgyetang part 	PPMPVOON
gsamyang name 	PPNPUPMP
gsandwich name 	YOSPHQNO
gsandwich name and	OVKPORPP
gsandwich name colon	OMYOMPOP
gsandwich name comma	SNTPNOPO
gsandwich name in	WONONOOO
gsandwich name madewith	QLVPNPPP
gsandwich name on	NLSPTOPP
gsandwich name with	LAbPQQOP
gsandwich part 	SLPPTMPP
gsandwich part and	LSRONSOO
gsandwich part colon	PKVPPPQO
gsandwich part comma	PLWONPNP
gsandwich part line	PMSPNRPP
gsandwich part on	PM\\PKNOP
gsandwich part stop	QSMPORPP
gsandwich part with	LOUPPPPP
gsardine name in	PNXPKPPP
gsardine name on	OMOPUPPP
gsauce name 	QRJQOPPR
gsauce name colon	PRLPRORO
gsauce name comma	NMLO[POP
gsauce name stop	KRPPSPPP
gsauerkraut name 	PSOQJPRP
gsausage name 	OOLPUPPQ
gsausage name and	NOOPTPPP
gsausage name comma	LVPPNQOP
gsausage name in	MQMOWPOO
gsausage name madewith	PMTPPPPP
gsayur name 	NMNPWPPP
gscallion name 	NOOPUPPP
gscallop name 	TPRPKOQP
gscampi part 	PNVPLPPP
gschnitzel name 	SNNSNPPP
gscone name 	VSLOMNQP
gscottish part 	PPTPLPPP
gseabass name 	PROPNMSP
gseabrook name 	ONNPUPPP
gseafood name 	LNOPWPPP
gseafood name with	PLTPPPPP
gseasoning name 	MSMPSSNP
gseasoning name comma	POMPUPPP
gseed name 	SONPQPQP
gseitan name 	PVLPNPPP
gsesame name 	OKOPWPPP
gset name 	KHXPTRNP
gset name with	PJVPPPPP
gset part 	OMYPKPPP
gset part comma	OKWPPPPP
gseveneleven name 	PKOPWPPP
gshake name 	UKZOIRLQ
gshake name colon	OOLPUTLP
gshake name with	OB\`POPPP
gshake part 	QJUPQOQP
gshake part comma	PGYPORPP
gshake part line	PJWPPPPP
gshandy name 	OOUPLPQP
gshandy name comma	UPPPPMOP
gshaobing name with	PTNPNPPP
gshaomai name 	UKQPOPPP
gshawarma name 	ULNRSPMP
gsheera part 	PPTPLPPP
gshiro name 	LVOPPPPP
gshortbread part 	SPQPLPPP
gshrikhand part 	OPUPLPPP
gshrimp name 	OKMOWPRP
gshrimp name comma	SWKPNQLP
gshrimp name with	PULPPPPP
gsiakap name 	NPOPWOMQ
gsiam name 	WOOOOMOP
gsiumai name 	SUOPKOPP
gsize name 	OOPPVNOP
gsizzle part in	POUPLPPP
gskewer name 	UULONOOP
gskewer part comma	OPPPPPKW
gskin name with	PMOPTPPP
gskyr name 	VROPJPPP
gskyr name with	PULPPPPP
gslaw name with	PLTPPPPP
gslice name 	RSMPNPPP
gslice part 	NOXPLPPP
gslider name 	OPVPNONP
gslider name with	PLTPPPPP
gslow name 	MPNPUPPP
gsmoothy name 	VNQPHTPP
gsmoothy name and	TMNPPPPP
gsmoothy name colon	PMTPOTNP
gsmoothy name line	PKUPPPPP
gsmoothy name with	O?aPRPPP
gsmoothy part 	PGUOUQOP
gsmoothy part and	QC\\POQPP
gsmoothy part comma	PF[POQPP
gsmoothy part line	PIXPPPPP
gsmore name 	NPSPMPRP
gsmore part 	POVPKPPP
gsnap name 	PMSPOUMP
gsnapper name 	OWOPKPPP
gsnapple name 	RKOPUNPP
gsoba name 	NSRPLQQO
gsoi part 	POKPVPPP
gsoldier name 	PLUPOPPP
gsoreen name 	QOOPWPKP
gsotteok name 	RPROMPPP
gsoup name 	WSOQFSON
gsoup name and	URMOLROO
gsoup name colon	OLVOOSOO
gsoup name comma	RTLPMQPO
gsoup name line	PSNPOSNP
gsoup name madewith	MMXPOPPP
gsoup name with	NMXOMROO
gsoup part 	NORQQOOP
gsour name with	PKVPPPPP
gsourdough name 	PSOPOPPP
gsourdough name with	QUJPOSOP
gsoy name 	OKOPVPPP
gsoyjoy name 	POTPMPPP
gspaghetti name 	QPVMMNQP
gspice name 	PNPPSPPP
gspider part with	PLUPOPPP
gspinach name 	POKOVROP
gspinach name and	QKNPVPPP
gspinach name comma	TUJPMPPP
gsplit part 	PNUPMPMS
gsponge name 	TPPPNNQP
gspritzer name 	POTPMPPP
gsquare name 	UPOPMPPP
gsquash name 	TPLPOQQP
gsquash name with	PVLPOPPP
gsqueak name 	LOVPOPPP
gssamjang name 	PROPNQOP
gstar name 	MPPPUNQP
gstarbuck name 	ONOPRPSP
gsteak name 	WQMNPNPP
gsteak name comma	OPPPQPPP
gsteak name with	PWKPOPPP
gsteak part 	NSPPRPNP
gsteamed name 	PIOPYPPP
gstick name 	UQMPOOPP
gstirfry name 	RMLPURNO
gstirfry name with	PKXPNPPP
gstirfry part line	RJUPPPPP
gstore name 	NGQPZPPP
gstrawberry name 	SLMPUPQO
gstrawberry name comma	TSNOMPOP
gstrawberry name with	STMPPMPP
gstroopwafel name 	LYPPKPPP
gstuffing name comma	OSIPTPPP
gsub name 	VMQPLNTO
gsub part 	OMURNPPP
gsubstitute name comma	OOLPVPPP
gsubway name 	OOPPXNLP
gsuey name comma	MQOPSPPP
gsugar name 	MPKPXQPP
gsugar name comma	RMMPUPPP
gsukiyaki name with	OXIPPPPP
gsukiyaki part 	OMVPNMSP
gsultana name 	PVNPLPPP
gsum name 	OPOPUPNP
gsum part comma	PMSPPPPP
gsunbite name 	MTSPLPPP
gsunbite part 	NPLPVPPP
gsundae name 	NSUPKPPP
gsunny name 	LPOPUPPP
gsup name with	PUKPPPPP
gsupper part and	PPTPLPPP
gsurf name and	MPPPTPPP
gsushi name 	VNNOTLOO
gsushi name with	TMJPUPPP
gsuya name 	PUOPLPPP
gsweet name 	PLSPTNOP
gswiss name on	MLQPWOPP
gt name 	PNOPWLOP
gtaco name 	SNOOSLTO
gtaco name with	OIZPQOPP
gtaco part 	NOSPPPPP
gtaco part and	NOSPOQPP
gtaco part on	PORPPPPP
gtacobell name 	MNPPUPPP
gtah name 	KOVPPPPP
gtahini name comma	KPQPTPPP
gtaiyaki name 	QOUPKPPP
gtam name 	PMVPKRPP
gtam part 	OMNPVPPP
gtamale name comma	PNTPNOQP
gtanghulu name 	PKWPNOQP
gtangyuan name 	PMTPNMTP
gtanqueray name 	KPPPWPOP
gtapsilog part 	PPJPVPPP
gtaro name 	OLOPVPPP
gtaro name and	PLOPUPPP
gtartare name 	OVOPLPPP
gtea name 	PKVRLQPO
gtea name and	USMQNKQP
gtea name colon	ONVPPONP
gtea name line	VOMPNPPP
gtea name madewith	PNVPLPPP
gtea part 	ONPUONOQ
gtea part comma	OIXPORPP
gteddy name 	PMRPLPTP
gteishoku name 	PLWPMPPP
gteishoku name with	PJVPPPPP
gtelur name 	KSNPUQNP
gtempeh name 	QVKPMPPP
gtemple name 	RNSPMPPP
gtempura part 	NOYPJPPP
gtender name 	NTNPPMSP
gtenderloin part 	NPPMUPPP
gthai name 	TMPPOOSM
gthali name 	PNUPMRNP
gthali name with	OF[PPPPP
gthali part 	OJ\\PKPPP
gthali part and	PMSPPPPP
gthalipeeth name with	NUNPOPPP
gthepla name 	QUOPKPPP
gthepla name with	PTLPPPPP
gthi name 	OMPPTPPP
gthigh name 	LRSQOPPP
gthigh name comma	KSPQQPPP
gthin name 	OTMORPPO
gthin name with	OWIPPQPP
gtianbula name 	TPPPLPPP
gtikka name 	PLOPSPRP
gtinto name 	MNPPUPPP
gtiramisu name 	RMPPOMTP
gtisu name 	SMPPPLSR
gtkg name comma	OKUPPRPP
gtlayuda part 	OMWPMPPP
gtng name 	KPUPPPPP
gtng part 	MPYPKPPP
gtoast name 	WZLNHNPO
gtoast name and	UUNPIPPP
gtoast name comma	UPNONPOQ
gtoast name in	XRIPMQOP
gtoast name madewith	PMRPPRPO
gtoast name stop	TPNPOQMP
gtoast name with	OWLPNQOP
gtoast part 	NMRPTPNR
gtoast part and	MKXPOPPP
gtoast part comma	NNTPPQPP
gtoast part on	PMSPPPPP
gtoasty name 	RMUPLPOP
gtoasty name with	SKSPPQPP
gtoasty part comma	SKUPPMPP
gtoddy part 	PPUPLPPP
gtofu name 	OVKPRPOO
gtofu name and	RUNPLPPP
gtofu name madewith	OPKPVPPP
gtofu name with	OVJPRPPP
gtofu part with	PULPOPPP
gtomato name 	QPJPUOPP
gtomato name and	PLNPWQPP
gtomato name comma	RSLPPPPP
gtonic name with	PHXPPPPP
gtonic part 	MPLPXPPP
gtortellini name 	MPUPNPPP
gtortellini name with	PLNPVPPP
gtortelloni name with	PTLPPPPP
gtortilla name with	OXKPOPPP
gtray part 	POLPTPPP
gtraybake name 	POUPLPPP
gtrifle part 	RNYPGPPP
gtrout name 	PUNPMRNP
gtrout name comma	NRLPUPPP
gtsukemen name 	PQOPMPUP
gtteokbokki name with	SNPPOPPP
gtteokguk name with	PLTPPPPP
gtuna name 	NQMPUQNP
gtuna name and	OJOPXPPP
gtuna name comma	PUOPMPPP
gtuna name in	NOYPKPPP
gturkey name 	POKPWQPP
gturkey name and	OKOPWPPP
gturkey name on	OOUPMPPP
gturnover name and	MMOPVPPP
gturon part 	OPLPVPPP
gtwix name 	NRMPNPUP
gtzatziki name 	QUPPLPPP
gudon name 	VUNPKOMP
gufit name 	OOPPVPMP
gultra name 	MQNPVPOP
gumaibo name 	PMXPKPPP
gunadon name 	QPSPMPPP
guncrustable name 	OOXPJPPP
guni name 	INOPZPPP
guppittu name 	PTOPLPPP
guttapam name 	QTOPMQOP
gvada name 	MWLPMNUP
gvada name with	OULPPPPP
gvaran name 	ULOOQPPP
gvegetable name 	OKOOYPNR
gvegetable name colon	OONPUPPP
gvegetable name comma	MLMP\\OOQ
gvermicelli name 	PJPPVOQP
gvicky name 	OLOPVPPP
gvieja name 	PULPOPPP
gvinegar name 	MLOPYPOP
gvodka name 	RKNPUPPP
gvodka name with	PLTPPPPP
gwafer name 	TMSPLPPP
gwafer part 	OPMPUPPP
gwaffle name 	URPPJONQ
gwaffle name comma	NMTPPPRO
gwaffle name with	QXGPORPP
gwaffle part with	PTLPPPPP
gwagamama name 	OKOPVPPP
gwakame name 	PLOPUPPP
gwalker name 	PNWPKPPP
gwalnut name 	QOMPQOVN
gwasabi name 	PIPPWPPP
gwatermelon name 	VMMOQPPP
gweetbix name 	STLPNOQP
gwendy name 	POOPWMNP
gwheat name 	ROOPPMTP
gwhey name 	MUPPMPRP
gwhey name line	PSMPPPPP
gwhey part 	POJPVPQO
gwhite name 	VPLPSPLO
gwhite name comma	MTNPOUNP
gwhite name with	TQLPQNPP
gwhole name 	NOPPSPPP
gwholemeal name 	PNPPSPPP
gwholemeal name comma	OPOPVNOP
gwhopper name 	OOOPSPPP
gwine name 	SOMOQNSO
gwing name 	PPRQMNRP
gwing name with	MRMPUPPP
gwingstop name 	QNSPMMTP
gwonton name in	MNUPPPPP
gwrap name 	XPOSJOON
gwrap name comma	VUNPLLPO
gwrap name in	VONPPNPP
gwrap name with	SF[PMPOP
gwrap part 	OITPTSKS
gwrap part comma	NJYPPPPP
gwrap part in	JNUPPTPP
gxian name 	PRMRPPPP
gyakiniku name 	LOOPVPPP
gyakitori name 	PQWPHPPP
gyakitori part 	ORSPLMSP
gyakult name 	MQOPTSLP
gyellow name 	PMPPTPPP
gyochi name with	PVKPOPPP
gyogurt name 	PUPPMQMO
gyogurt name and	RUNPKQOP
gyogurt name with	RXGPOQPP
gyogurt part 	VRIPRPNP
gyogurt part comma	PMSPPPQP
gyorkshire name 	MNOPVPPP
gyoufoodz name 	MNNPWPPP
gytf name 	PPUPKPPP
gyuenyeung name 	LOVPOPPP
gyukgaejang part 	NPVPLPPP
gyum part 	RPMPPPMU
gyupdduk name 	LSTPLORP
gzapp part 	OPJPWPPP
gzevia part 	VPJOQPPP
gzhajiangmian name with	PLTPPPPP
gzhajiangmian part 	PPNPRPPP
gzi name comma	PMSPOPPP
gzi part in	NOVPNPPP
gzongzi name 	OLXPNPPP
gzosui name with	PLUPPPPP
g\u4e24\u9938\u996d name 	PMXPKPPP
g\u4e24\u9938\u996d part 	OLTPPPPP
g\u4e4c\u9f99\u5976\u8336 name 	PPTPONPP
g\u5143\u6c14\u68ee\u6797 name 	MOWPMPPP
g\u5143\u6c14\u68ee\u6797 part 	NPLPUPQO
g\u5192\u83dc name 	PMUPNPPP
g\u51c9\u76ae part 	NPMPUPPP
g\u5364\u8089\u996d name 	RRMPMOTO
g\u53c9\u70e7 name 	MLPPWPPP
g\u53c9\u70e7\u996d name 	PPUPPLOP
g\u53c9\u70e7\u996d part 	PTKPRPPP
g\u5496\u54e9\u996d part 	SPKPRPPP
g\u5496\u55b1\u9e21\u8089\u996d name 	WPPLPPMP
g\u5510\u626c\u3052\u5b9a\u98df name 	OPUPPMPP
g\u5927\u80a0\u9762\u7ebf name 	OSLQONTO
g\u597d\u4e3d\u53cb part 	PPKPUPPP
g\u5c0f\u7c73\u7ca5 name 	PUPPKPPP
g\u5de7\u4e50\u5179 name 	WPPPMPMP
g\u6392\u9aa8\u4fbf\u5f53 name 	RLWPMNPP
g\u6c34\u714e\u5305 name 	WPPPPPJP
g\u6d77\u5357\u9e21\u996d name 	UPORLPOP
g\u6da6\u997c name 	LONSTPQP
g\u70e7\u8089 name 	PMOPUPPP
g\u70e7\u9e2d\u996d name 	MOOSOPRP
g\u7389\u7c73\u6d53\u6c64 name 	PRNPOTLP
g\u73cd\u5976 name 	OORPNPRP
g\u751c\u4e0d\u8fa3 name 	VMPPPNOP
g\u756a\u8304\u7092\u86cb name 	QQRPLSMP
g\u76d6\u6d47\u996d part 	XPLPPPMO
g\u7c73\u7c89\u6c64 name 	PVNPMPPP
g\u7c9f\u7c73\u8089\u7c92\u996d name 	VOMPNPPP
g\u7ea2\u7cd6\u9992\u5934 name 	MSPPPSMP
g\u8089\u7fb9\u9762 name 	UPPNMPPP
g\u81ea\u52a9\u9910 name 	QLSPNSNP
g\u81ea\u52a9\u9910 part 	PMWPLPPP
g\u8247\u4ed4\u7ca5 name 	PVPPJPPP
g\u828b\u5706 name 	POLPVPPP
g\u829d\u9ebb\u6c64\u5706 name 	VNPPLPPP
g\u82b1\u751f\u539a\u7247 name 	PVPPJPPP
g\u8360\u83dc name 	PLNPVPPP
g\u841d\u535c\u7cd5\u52a0\u86cb name 	PPPPPVKP
g\u8471\u6cb9\u997c name 	VNOOPONP
g\u86cb\u997c name with	PVKPPPPP
g\u8c2d\u4ed4\u7c73\u7ebf name 	MOWPLPPP
g\u8c2d\u4ed4\u7c73\u7ebf part 	OPWPJPPP
g\u8c46\u6d46 name 	LUPPONRP
g\u8c5a\u9aa8\u62c9\u9762 name 	XPOMMPPP
g\u8f66\u4ed4\u9762 part 	OPTPNPPP
g\u901f name 	PLOPUPPP
g\u9178\u5976\u7897 name 	POUPLPPP
g\u9505\u8d34 name 	MUPPNMSP
g\u9752\u83dc\u8089\u4e1d\u9762 name 	VPPPPPKP
g\u9e21\u6392 name 	PNOPOOTP
g\u9e2d\u8840\u7c89\u4e1d\u6c64 name 	LPPQSRNP
g\u9ea6\u6ee1\u5206 part 	SPMMSPPP
g\u9ebb\u5a46\u8c46\u8150 name 	PUNPNPPP
g\u9ec4\u7116\u9e21\u7c73\u996d name 	SNVPLPMP
g\ubc14\uc9c0\ub77d\uce7c\uad6d\uc218 name 	TPOPMPPP
g\uce58\ud0a8 name 	QQOSLPPP
h   #0/00	PPPPVLNP
h   #01	MPPPXLPP
h   #02	LPPPYLOP
h   #03	JPPP]JPP
h   #04	KOOP_MLP
h   #05	IONO[TMO
h   #exact	OPPPTGWO
h   #unit	POOPTKUM
h   #w1	PPPP[KKP
h   #w2	NNOP[LNP
h   a	OPPPYIPP
h 2  #unit	PPPPPPSM
h 2 and a	TPPPSLMP
h0 0  #02	UPPPOSJP
h0 0  #exact	TPPPTQHP
h0 0  #unit	POQOOXKO
h0 0  aunit	VOOOOSLO
h0 0 with aunit	NOOPOUOP
h1   #w0	NPPPPPTN
h1 1  #0/00	PPPPOSOP
h1 1  #02	RPPPSSIP
h1 1  #unit	OPOPNXON
h1 1  #w0	VOPOONTK
h1 1  #w2	UPOPOSKP
h1 1 with #w0	OPPPPPLU
h1 3  #02	MPPPVPNP
h2   #02	NPPPPNVP
h2   #03	JPPPPPWP
h2   #unit	JPOPPO]L
h2   #w0	OPPPPOXK
h2   #w1	NPPPPPSP
h2   #w2	KPOPPL[P
h2   a	VPPPPISP
h2 2  #0.02	POOOMOWO
h2 2  #0/00	POPOLPWO
h2 2  #01	POOOMUSO
h2 2  #01size	OOOPMTRP
h2 2  #02	LOOOLO\\P
h2 2  #03	NOOOKPZO
h2 2  #04	JPOPLO\\P
h2 2  #exact	NOOOMP\\L
h2 2  #unit	PNPOMNXO
h2 2  #w0	QOPNNPVO
h2 2  #w1	VONOMOTO
h2 2  #w1size	OPNPMQVP
h2 2  #w2	ROQOKOWN
h2 2  #w3	NOOOPQUO
h2 2  #w4	IPOOPPYP
h2 2  #x1	OOOPNPVP
h2 2  #x2	OOOPNPVP
h2 2  a	UOOOPOQO
h2 2  aunit	QONONQWN
h2 2 and #02	QPPPPNNT
h2 2 and #exact	OPPPOPLV
h2 2 and #unit	MPPPPOPU
h2 2 and #w0	OOOPONMY
h2 2 and aunit	OPPPPPJW
h2 2 colon #exact	OPOPPOVM
h2 2 colon #w0	OPOPPPKY
h2 2 colon a	MPPPOVOP
h2 2 comma #01	POPPONTP
h2 2 comma #exact	OOOOOM[L
h2 2 comma #unit	OOOOOL\\M
h2 2 comma #w1	ZOPPNOKP
h2 2 comma a	WOOPOMPP
h2 2 comma aunit	NOPPPRUN
h2 2 in a	UPPPONOP
h2 2 line #unit	PPPPPJWO
h2 2 madewith #exact	PPPPPTKR
h2 2 on a	VPPPPJPP
h2 2 stop #02	XPPPPMMP
h2 2 stop #exact	OPPPPLWN
h2 2 stop #w1	SPPPSPKP
h2 2 with #0/00	PPPPPPIX
h2 2 with #02	NOOPOVKS
h2 2 with #exact	OPPPPRKU
h2 2 with #unit	PPOPPPLU
h2 2 with #w0	MOOPOTHZ
h2 2 with #w1	GQPPORXO
h2 2 with a	OOOONVRO
h2 2 with aunit	ROPPPQJV
h2 3  #w0	PPPPPMVN
h2 3 with #exact	PPPPPPKV
h2 4  #exact	NPPPPOWM
h2 4 madewith #exact	PPPPPPIW
h2 4 with #exact	PPOPPRMR
h2 4 with #unit	PPPPPOMU
h3 3  #02	TOPOROMO
h3 3  #exact	MPPPNQXM
h3 3  #w2	SONORSMO
h3 3  aunit	SPPPOSKP
h3 3 and #exact	PPPPPOJX
h3 3 line #exact	PPPPPOKV
h3 3 stop #02	UOPPOLRP
h3 3 with #unit	WPPPPNMO
h4   #w3	WPPPPOLP
h4 4  #02	QPPPOWIP
h4 4  #03	ZOOOOTGO
h4 4  #04	VOTOLPLO
h4 4  #unit	WOPPOQLO
h4 4  #w3	TOOOPRNO
h4 4  #w4	WNNONTMO
h4 4 and #exact	RPPPPOTL
h4 4 stop #exact	PPPPPSOO
h4 4 with #03	UOPPPONP
h4 4 with #05	YONOOOON
h4 4 with #exact	PPPPPPD\\
i0 false #01	HPPPPYOP
i0 false #02	FNPPP\\PP
i0 false #03	HTPPPVPP
i0 false #04	LQPPOUOP
i0 false #05	FRPPPOP[
i0 false #exact	UOPPPRLO
i0 false #unit	KLPPP\\OO
i0 false #w1	MOPPPUOP
i0 false #w2	MNPPPRPT
i0 false #w5	KMPPPYPP
i0 false a	?OPPPcPP
i0 false aunit	IOPPP[OP
i0 false chatter()	ULPPPPPP
i0 false detail	KYOPOOPP
i0 false detail()	F\\PPOPPP
i0 false energy	KNOOOJDl
i0 false figure	KWPPPOPP
i0 false food()	7rNONOOO
i0 false food-)	LTPPPPPP
i0 false food1	KWPPPPPP
i0 false food2	IZOPOOPP
i0 false food3	J[NPNOPP
i0 false measure	UPPPONOO
i0 false measure()	MUPPPNPP
i0 false seller	IXPPPPPP
i0 false unknown3	JWPPPPPP
i0 true #03	UOPPPLPP
i0 true #04	TOPPPOPP
i0 true #05	LSPPPRPP
i0 true #exact	TPPPPMPP
i0 true #unit	UOPPPLPP
i0 true a	IPPPPXPP
i0 true detail	MUOPOPPP
i0 true detail()	IXPPPPPP
i0 true energy	KOPPPIMb
i0 true food()	;iOOOOPP
i0 true food1	VKPPPPPP
i0 true food2	IYPPOPPP
i0 true food3	IXPPPPPP
i0 true unknown3	HYPPPPPP
i1 false #0,02	MIPPP[PP
i1 false #01size	OOPPPSOP
i1 false #exact	PNPPPRQP
i1 false #unit	MROOOSOO
i1 false #w0	LUPPPROO
i1 false #w1	LNPPPXOP
i1 false #w2	KQOOOWOO
i1 false a	EPPPO^OP
i1 false asize	MNPPPWOP
i1 false aunit	IPOOO[OO
i1 false chatter	SROOOOOO
i1 false chatter()	KWOPPOPP
i1 false chatter(-	PTOPOOPO
i1 false detail	RWMOMOOO
i1 false detail()	NWOPONPP
i1 false detail(-	LaKOMNOO
i1 false energy	VNPPPXNG
i1 false food()	ZRKNNNOO
i1 false food(-	GdNPLNOO
i1 false food-)	WLPPOOPP
i1 false food2	TRNPNOPP
i1 false food3	URMOOOOO
i1 false measure	JSOPOXOO
i1 false measure()	MLPPPXPP
i1 false measure(-	K\\MPONPO
i1 false milk()	MWPPNOPP
i1 false milk(-	NVPPNOPP
i1 false seller(-	LVPPPOPP
i1 false unknown2	TQOOOOOO
i1 false unknown3	TPOPOOPP
i1 true #0/00	UNPPPNPP
i1 true #00	WLPPOOPP
i1 true #01	XOPPPKOP
i1 true #02	\\NPPPHOP
i1 true #03	[MPPPJOP
i1 true #04	XOPPOLOP
i1 true #05	^IPPOLPO
i1 true #exact	WOPPPKOP
i1 true #unit	VLPPPRMP
i1 true #w0	YOPPPPNK
i1 true #w1	TOPPPOOP
i1 true #w2	VSPPPJOP
i1 true #w3	UPPPPMOP
i1 true #w4	XKPPPNPP
i1 true a	[OPPPFPP
i1 true aunit	YPPPPIOP
i1 true chatter	YOOOONOO
i1 true detail	VQMONNPO
i1 true detail()	ZIOPOOPP
i1 true detail(-	OWNOOOPP
i1 true energy	WNPPPKRO
i1 true figure	[HPPPOPP
i1 true food()	aHLONNOO
i1 true food(-	LZOOONOO
i1 true food-)	WOPPMOPP
i1 true food1	YLOPONPO
i1 true food2	ZNNONNPO
i1 true food3	ZLNPOOPP
i1 true measure	VPOPOMPO
i1 true measure()	TQPPPLPP
i1 true measure(-	KWPPPOPP
i1 true unknown1	XMOOONOO
i1 true unknown2	ZMOOONOO
i1 true unknown3	_GOOONOO
i2 false #0/00	MOPPPUPP
i2 false #01	MOPPPTPP
i2 false #02	JSPPPUOP
i2 false #03	MPPPPTPP
i2 false #unit	OUPPPMOP
i2 false #w0	KOPPPVPP
i2 false detail(-	TSLOOOOO
i2 false figure	KVPPPPPP
i2 false food()	SYINOOOO
i2 false food(-	VUIPONPP
i2 false food3	NRRPOOPP
i2 false measure	HRPPOZNO
i2 false measure()	MLPPOYPP
i2 false seller	OUPPPNPP
i2 true #01	VNPPPLPP
i2 true #03	UPPPPLPP
i2 true #unit	NQPPPTMP
i2 true #w0	PNPPPVPM
i2 true #w1	QOPPPRNP
i2 true #w2	SNPPOSOO
i2 true #w2size	NOPPPUOP
i2 true #w3	MOPPPUOP
i2 true a	YOPPPHPP
i2 true asize	SPPPPNPP
i2 true chatter	VOOOONOO
i2 true detail	TQNPOOPP
i2 true detail()	WLOPPOPP
i2 true detail(-	VPMPOOPO
i2 true figure	SNPPPPPP
i2 true food()	[OKOONOO
i2 true food(-	XOMOOOOO
i2 true food-)	WLPPMPPP
i2 true food--	SPPPNPPP
i2 true food1	XKPPPOPP
i2 true food2	\\IOOOOPO
i2 true food3	VMPPPOPP
i2 true unknown1	WLPPPOPP
i2 true unknown2	YKOOONOO
i2 true unknown3	WKPPPOPP
i3 false #02	KSPPPSPP
i3 false a	HPPPPYPP
i3 false chatter	JWPPPPPP
i3 false chatter(-	MUPPPOPP
i3 false detail	OSOPOOPP
i3 false detail(-	LVOPPOPP
i3 false food()	LWNPOOPP
i3 false food(-	G\\NPPOPP
i3 false food1	IXPPPPPP
i3 false food2	IYPPPPPP
i3 false food3	KVPPPOPP
i3 false seller	JWPPPPPP
i3 false unknown3	JXPPPOPP
i3 true #02	LRPPPSPP
i3 true #03	ONPPPSPP
i3 true #exact	KPPPPYNP
i3 true #unit	LMPPPXOP
i3 true #w0	MNPPPWOP
i3 true #w2	LLPPPZOP
i3 true a	LPPPPTPP
i3 true aunit	MOPPPTOP
i3 true detail	UNOPOPPP
i3 true detail(-	LXOPOOPP
i3 true energy	PPPPPVPJ
i3 true food()	TQMPPOPP
i3 true measure()	OWPPOLPP
i3 true seller	VJPPPPPP
i3 true unknown2	XIPPPOPP
j^ alcohol	QTMPPOOP
j^ bean	OVNPOOPP
j^ bread	RXMONNOO
j^ cafe	QVOONMPO
j^ cereal	M\\MONNOO
j^ cheese	OVOOOOPP
j^ cured	PUMPPOPP
j^ dish	R\\MOLMOO
j^ drink	UQNOOOPO
j^ egg	M\\LOONOO
j^ fish	K\\LOPNOO
j^ fruit	QXLONOOO
j^ meat	P\\KONNOO
j^ milk	TSLOOOPP
j^ nut	UQNOOOPO
j^ sandwich	Q[MOMMOO
j^ sauce	UPNPOOPP
j^ shake	L\\OONNPO
j^ snack	PWNOONOO
j^ soup	NZNONNPO
j^ spice	VMOPOOPP
j^ sugar	VNOPOOPP
j^ sweet	QYMNNNOO
j^ vegetable	SSNOOOPP
j^ yogurt	LWOPPOPP
jaffogato cafe	OKWPPPPP
jaffogato sweet	OLVPPPPP
jaioli fruit	PULPOPPP
jalmond milk	PNNPUPPP
jalphonso fruit	PNOPTPPP
jamericano milk	OULQPPPP
jamti dish	PUPPLPPP
jantipasti cured	PMWPLPPP
japple cheese	PUNPMPPP
japple nut	OVMPOPPP
japple spice	OLNPWPPP
japple sweet	QWNPKPPP
japplesauce vegetable	PUOPLPPP
jarugula vegetable	PNPPRPPP
jasparagus potato	PTOPMPPP
javocado dish	PMOPTPPP
javocado egg	PWKPNPPP
javocado grain	PLPPUPOP
jayam grain	PKUPOPPP
jbacon cheese	POMPTPPP
jbacon egg	PRMPRPPP
jbacon sandwich	PKOPWPPP
jbacon sugar	PUPPKPPP
jbagel fat	PVMPNPPP
jbagel fish	RRONOPPP
jbagel fruit	URIPPPPP
jbagel sauce	STOPKPPP
jbaguette cured	PLUPPPPP
jbaguette dish	POVPLPPP
jbaguette snack	OUMPPPPP
jbakar bread	POUPMPPP
jbaleada sauce	OOVPMPPP
jball cafe	PVOPLPPP
jbanana bread	PIPPWPPP
jbanana cafe	PSOPNPPP
jbanana cereal	OOLPVPPP
jbanana fruit	PTMPOPPP
jbanana milk	PRLPSPPP
jbanana nut	QXMPKPPP
jbanana sugar	QUNOLPPP
jbanana sweet	QMMPVPPP
jbao dish	PVKPPPPP
jbao milk	PUKPPPPP
jbar sugar	TMLOSPPP
jbar sweet	OLVPPPPP
jbar yogurt	PKTPQPPP
jbarebell sweet	PPVPJPPP
jbarra dish	PVPPJPPP
jbarra vegetable	PTNPNPPP
jbath sauce	PVLPNPPP
jbath snack	PULPPPPP
jbean bean	VLPPNPPP
jbean bread	OTMPQPPP
jbean dish	ONNPVPOP
jbean fruit	PUMPOPPP
jbean sauce	PUPPLPPP
jbeef dish	OPLPVPPP
jbeef potato	PQKPTPPP
jbeef sauce	PIOPXPPP
jbeef vegetable	PJNPXPPP
jbeer meat	QTOPLPPP
jbeignet sugar	UKRPOPPP
jbenedict egg	PKUPPPPP
jbento dish	TJUPMPPP
jbento grain	PKWPNPPP
jberocca fruit	PNVPLPPP
jberry fruit	PJSPTPPP
jbhaat drink	PTLPPPPP
jbhaji bread	OMVPNPPP
jbhel sauce	PPTPLPPP
jbhurji bread	PWJPPPPP
jbhurji egg	PLUPPPPP
jbibimbap egg	NMPVPPPP
jbibimbap sauce	PMVPNPPP
jbing milk	PVJPPPPP
jbing vegetable	PLVPNPPP
jbiryani dish	PPXPIPPP
jbiryani meat	OLVPOPPP
jbiryani sauce	O[HQNPPP
jbiscuit cured	PSKPRPPP
jbiscuit dish	PTNPMPPP
jbite cured	PMUPOPPP
jbite sweet	PSSPKPPP
jblini snack	PVOPMPPP
jblizzard sweet	PPVPJPPP
jblt bread	PLUPOPPP
jblt cured	QIVPPPPP
jboard cheese	PMVPMPPP
jbokkeum grain	PVLPNPPP
jbone meat	ONMPWPPP
jbournvita milk	PJVPPPPP
jbowl bean	PG[QNPPP
jbowl bread	NPMVPPPP
jbowl cafe	PVKPPPPP
jbowl cereal	OJXPOPPP
jbowl cheese	OIVQQPPP
jbowl dish	RNVPKPPP
jbowl egg	PLTPPPPP
jbowl fruit	PJWPPPPP
jbowl grain	MDZRRPPP
jbowl meat	PJUPRPPP
jbowl nut	PG[PNPPP
jbowl sauce	PKSQQPPP
jbowl soup	PPVPJPPP
jbowl vegetable	NEaOOPPP
jbowl yogurt	PIWPPPPP
jbox sauce	OLUPPPPP
jbread bread	OTSPJPPP
jbreast grain	PWNOLPPP
jbreast vegetable	PWMPMPPP
jbrew sauce	PUIPRPPP
jbroccoli fish	PUMPNPPP
jbroccoli grain	NUKRQPPP
jbroccoli sauce	PWOPJPPP
jbrowny sweet	PYLPLPPP
jbruschetta vegetable	PMWPLPPP
jbuchu vegetable	PVPPJPPP
jbun fat	NTLPRPPP
jbungeoppang sweet	ONVPMPPP
jburger bread	NNRRPPPP
jburger meat	SKQQOPPP
jburger potato	STLPMPPP
jburger sweet	WNMPPPPP
jburrata vegetable	PUOPLPPP
jburrito grain	PJUPRPPP
jburrito meat	PLYPKPPP
jburrito potato	NNTRNPPP
jburrito sauce	RMUQLPPP
jburrito snack	PVLOOPPP
jbutter bread	MLPPXPPP
jbutter cafe	OVOPMPPP
jbutter egg	PVNPLPPP
jbutter fat	QIPPVPPP
jbutter meat	POLPUPPP
jbutter nut	PLMPWPPP
jbutter snack	QJPPVPPP
jbutter spice	OVNPNPPP
jbutter sweet	QMNPUPPP
jcabbage meat	PPKPUPPP
jcabbage potato	PTNPNPPP
jcake cafe	PNPPSPPP
jcake meat	PWJPOPPP
jcake nut	TULMNPPP
jcake potato	PLUPPPPP
jcake sandwich	UPOPLPPP
jcake sugar	PJTPTPPP
jcappuccino milk	RMTPMPPP
jcaprese cheese	POTPNPPP
jcaramel nut	PNMPVPPP
jcaramel sweet	PMNPUPPP
jcarrot potato	OTPPMPPP
jcarrot soup	PLPPUPPP
jcarrot vegetable	QOKOXOOO
jcart sandwich	PPVPJPPP
jcashew dish	PMPPTPPP
jcatfish vegetable	PVOPKPPP
jcelery nut	PWLPMPPP
jcelery sauce	MTNSNPPP
jcereal milk	PWJPOPPP
jcevich fish	POVPKPPP
jcha cafe	PTQPKPPP
jcha meat	PPKPVPPP
jcha vegetable	QLTPOPPP
jchai cafe	OLUPPPPP
jchai milk	PLVPNPPP
jchai sauce	PLVPOPPP
jchai sugar	NUJQRPPP
jchapati dish	OWNPLPPP
jchapati vegetable	OWMPMPPP
jchawal grain	PJWPPPPP
jcheddar cafe	PUPPKPPP
jcheddar snack	PTNPNPPP
jcheerio milk	PWLPNPPP
jcheese bread	QHSPUPPP
jcheese cafe	RVNPJPPP
jcheese cheese	OJZPMPPP
jcheese cured	OZGPPPPP
jcheese dish	RIMRVPPP
jcheese fat	PNMPUPPP
jcheese fruit	QUJPPPPP
jcheese other	PUNPNPPP
jcheese sandwich	OKSPTPPP
jcheese sauce	QMMPVPPP
jcheese sweet	KKVPUPPP
jcheese vegetable	RQMPQPPP
jcheeseburger potato	OXKQNPPP
jcheesecake sweet	MMSPSPPP
jchef dish	PLNPWPPP
jchicken cured	PIOPXPPP
jchicken dish	PUIOTOOP
jchicken grain	NVIRRPPP
jchicken meat	RJPOUPPP
jchicken sauce	RJOPUPPP
jchicken soup	PLOPWPPP
jchicken vegetable	OQLPTPPP
jchikuzenni grain	PTOPLPOR
jchilaquile egg	PXHPPPPP
jchili bread	PWLPNPPP
jchili grain	ORLQRPPP
jchili vegetable	PMNPVPPP
jchip fruit	OWKPOPPP
jchip nut	PLMPWPPP
jchip sauce	OTPPNPPP
jchip spice	PMVPMPPP
jchip sweet	PLLPXPPP
jchip vegetable	PWJPPPPP
jchirashi dish	SPTPIPPP
jchirashi fish	PNWPLPPP
jchocolate fruit	QQMPRPPP
jchocolate milk	QMPPRPPP
jchocolate nut	TJKPWPPP
jchocolate sweet	PMPRRPOP
jchoi grain	PUOPLPPP
jchop fruit	PSMPPPPP
jchop potato	OYKPNPPP
jchop vegetable	PULPOPPP
jchow vegetable	PMSPPPPP
jchowder fish	PTNPOPPP
jchutney cafe	OWOPKPPP
jclam spice	POKPVPPP
jcob egg	PUOPMPPP
jcocktail alcohol	MNXPMPPP
jcocoa sweet	PVIPQPPP
jcoconut fruit	OTNPOPPP
jcoconut sweet	POLPVPPP
jcoffee bread	PTPPLPPP
jcoffee cafe	OISPVPPP
jcoffee fat	PMSPPPPP
jcoffee fruit	PWLPMPPP
jcoffee sauce	OZKPMPPP
jcoffee sweet	RPSPMPPP
jcollagen fruit	POUPKPPP
jcombo potato	OMSPSPOP
jcooked grain	PJPPVPPP
jcooky milk	PWMPMPPP
jcooky sweet	OONPTPPP
jcorn bread	TKOPSPPP
jcorn milk	PRNPPPPP
jcorn soup	PKOPWPPP
jcorner sweet	PPLPTPPP
jcornflake milk	PYKPMPPP
jcorona fruit	PWLPNPPP
jcouscous vegetable	PXJPNPPP
jcracker cafe	PULPOPPP
jcracker cheese	OZKPLPPP
jcream cafe	PKQPUPOP
jcream cheese	PNNPUPPP
jcream fruit	MXPPLPPP
jcream sugar	OXNPKPPP
jcream sweet	PVNPMPPP
jcream vegetable	PKPPVPPP
jcrepe sauce	POVPMPPP
jcrepe sugar	OOTPOPPP
jcrisp drink	PULPPPPP
jcrisp sweet	PUPPKPPP
jcroissant cafe	NWOPMPPP
jcroute sweet	MOUPOPPP
jcrumble sweet	NYKRLPPP
jcrumpet sugar	OTNPOPPP
jcucumber cheese	PSNPOPPP
jcucumber spice	PSPPNPPP
jculture cheese	PMNPUPPP
jcupcake sugar	PKUPPPPP
jcurry bread	OWKPNPPP
jcurry dish	PVNPMPPP
jcurry egg	PIWPPPPP
jcurry grain	RXGOQPPP
jcurry nut	PKVPOPPP
jcurry vegetable	NSKRQPPP
jcutlet vegetable	OUOPOPPP
jdabeli potato	PPLPTPPP
jdakbal dish	PTPPLPPP
jdal bean	PKUPQPPP
jdal bread	QTLPOPPP
jdal dish	PUOPMPPP
jdal grain	LYJQOPPP
jdal meat	PUMPMPPP
jdaliya vegetable	PMTPOPPP
jdate nut	OTKPRPPP
jdaz cafe	PMPPTPPP
jdeal sandwich	POYPIPPP
jdeal snack	ONVPNPPP
jdeopbap dish	TMRPMPPP
jdhansak grain	PVKPOPPP
jdigestive cafe	KUPPPPPP
jdinner grain	PLUPOPPP
jdinner sauce	PKXPNPPP
jdinosaur cafe	PJVPPPPP
jdip meat	PJWPOPPP
jdip snack	PTOPNPPP
jdog cheese	POSPNPPP
jdomino drink	PUPPKPPP
jdon fish	ONTPPPPP
jdon grain	RJWPNPPP
jdon vegetable	POQPPPPP
jdoodh milk	PLTPPPPP
jdosa dish	O\\JPJPPP
jdosa sauce	OUNPNPPP
jdosirak meat	ONUPMPPP
jdough sauce	PNOPSPPP
jdoughnut cafe	PSSPKPPP
jdoughnut sugar	RKQPSPPP
jdrink drink	PLVPOPPP
jduck dish	PTOPMPPP
jduck sandwich	UNPPNPPP
jdumpling sauce	PXIPPPPP
jdumpling sweet	WLOPOPPP
jdumpling vegetable	QVJPOPPP
jedamame alcohol	OUNPNPPP
jegg bean	PWNPLPPP
jegg bread	NXJORPOP
jegg cafe	MXOPKPPP
jegg cheese	QTLPPPPP
jegg cured	QRIPVPPP
jegg dish	NRMPSPPP
jegg drink	PTRPJPPP
jegg egg	NLUPRPOP
jegg fish	PPJPVPPP
jegg fruit	SUKOOPPP
jegg sauce	OSMPRPPP
jegg spice	PUMPOPPP
jegg vegetable	PPJPVPPP
jeinspanner cafe	PLUPPPPP
jempanada vegetable	OJXPPPPP
jenchilada dish	PSKPRPPP
jenergy sweet	PMXPKPPP
jfafda dish	PTPPLPPP
jfajita vegetable	PMVPNPPP
jfalooda drink	PMVPMPPP
jfan egg	PMSPPPPP
jfan grain	OIZONPPP
jfan meat	PSHPTPPP
jfashioned alcohol	PPTPLPPP
jfashioned sugar	PMUPNPPP
jfattoush vegetable	PLWPNPPP
jfeta egg	PLOPUPPP
jfeta vegetable	PPMPSPPP
jfig sugar	PLPPTPPP
jfish dish	OKOPWPPP
jfish grain	QKOPUPPP
jfish snack	PJVPPPPP
jfish vegetable	PWNPLPPP
jfishcake vegetable	PVKPOPPP
jflake fruit	PTMPOPPP
jflake grain	UOOPOPNP
jflake milk	QVIPPPPP
jflatbread cheese	PJVPPPPP
jfloat sweet	PJVPPPPP
jfoam cafe	PKOPVPPP
jfrappuccino milk	PLVPNPPP
jfrappuccino sweet	PNUPNPPP
jfried dish	PMOPTPPP
jfrittata egg	PNUPMPPP
jfrittata potato	NNUPNPPP
jfrozen fruit	PLPPTPPP
jfru fruit	PMNPUPPP
jfruit fruit	NOYPKPPP
jfry drink	PVMPMPPP
jfry sauce	PWNPLPPP
jfry sweet	QUOPLPPP
jgai grain	PNRPPPPP
jgammon egg	PUMPNPPP
jgammon fruit	PUMPNPPP
jgao meat	PMVPMPPP
jgarlic grain	PKPPUPPP
jgelato nut	PKYPLPPP
jgin alcohol	OLNPYPPP
jgnocchi sauce	PUQPJPPP
jgo sweet	POVPLPPP
jgoreng vegetable	OMQTNPPP
jgousto meat	PPKPUPPP
jgow dish	OVMPOPPP
jgozleme fruit	PTLPPPPP
jgozleme vegetable	PNSPOPPP
jgranola fruit	OXLPMPPP
jgranola milk	PXLPMPPP
jgranola sugar	PUPPLPPP
jgranola yogurt	PVKPPPPP
jgrape cafe	PJPPWPPP
jgrape cheese	PSOPNPPP
jgrapefruit sugar	MTPSLPPP
jgreen grain	PVPPKPPP
jgreen sauce	PKPOVPPP
jgrill meat	PNVPMPPP
jguacamole dish	PUPPKPPP
jguan snack	PLOPUPPP
jguava cafe	PKPPUPPP
jgukbap grain	ONWPMPPP
jguksu egg	PVKPOPPP
jgum fruit	PMTPOPPP
jgumbo grain	PXIPPPPP
jgyro meat	PPRPOPPP
jgyro sauce	PKWPOPPP
jgyudon meat	PPUPKPPP
jgyumeshi egg	PSMPPPPP
jhaidilao meat	PPTPLPPP
jhaidilao vegetable	PPVPKPPP
jhalloumi grain	PVLPNPPP
jham soup	PKOPUPPP
jhambagu grain	PTMPOPPP
jhash sauce	PVKPOPPP
jhash vegetable	PMVPMPPP
jhobnob cafe	NWNPNPPP
jhole bread	NKWPOPPP
jhole sauce	PTOPMPPP
jhoney fat	PMOPUPPP
jhoney nut	PWNPKPPP
jhoneycomb sweet	TPOPNPPP
jhorlick milk	OJWPOPPP
jhoroyoi fruit	PKWPNPPP
jhotdog bread	PNSPOPPP
jhotdog cured	PKVPOPPP
jhuangfeihong fish	PPVPJPPP
jhummus vegetable	OVLPOPPP
jice fruit	QLSPPPPP
jicecream fruit	PSIPTPPP
jiced cafe	PLOPUPPP
jidli potato	MUNPPPPP
jimmunity spice	POUPLPPP
jjagariko snack	PPXPHPPP
jjajangmyeon vegetable	NWKPPPPP
jjalna yogurt	PMMPUPPP
jjam bread	ONOPUPPP
jjam sweet	PUOPMPPP
jjapchae vegetable	PLUPOPPP
jjatz sauce	PUOPLPPP
jjelly fruit	OMVPMPPP
jjelly nut	OKYOOOPP
jjelly sweet	PWNPLPPP
jjerry fruit	PPKPUPPP
jjicama fruit	PWOPJPPP
jjjamppong grain	ROKPSPPP
jjjigae bean	POSPOPPP
jjjigae grain	OWIPOTOP
jjjigae soup	OMXPLPPP
jjjim grain	PWKPNPPP
jjuice drink	LMWPPPPP
jjuice fruit	NF\\PQPPP
jjuice spice	PLXPMPPP
jjuice sweet	PVKPOPPP
jjuice vegetable	PD^PNPPP
jk milk	PULPPPPP
jkachang sugar	PPUPKPPP
jkadhi dish	PVOPKPPP
jkaisendon fish	PPTPLPPP
jkalguksu vegetable	PTMPPPPP
jkatsu vegetable	PRKPSPPP
jkebab sauce	PMVPMPPP
jkhachapuri bread	MMTPQPPP
jkhichdi snack	NUNPPPPP
jkimbap egg	PLVPNPPP
jkimbap shake	PULPNPPP
jkimchi bean	PMNPUPPP
jkipper bread	PWNPKPPP
jkombucha spice	POTPNPPP
jkongguksu grain	POUPLPPP
jkorma grain	PSMPPPPP
jkronenbourg alcohol	PNNPTPPP
jkueh dish	PPTPLPPP
jkueh nut	NNXPLPPP
jkueh sauce	PTNPMPPP
jkueh vegetable	PKUPPPPP
jkulcha dish	PVMPNPPP
jkwayteow meat	PUKPPPPP
jlacroix fruit	POLPUPPP
jlaksa soup	POMPTPPP
jlamb meat	PNOPTPPP
jlamb potato	PUMPNPPP
jlasagna vegetable	QTNPMPPP
jlassi fruit	MNUPOPPP
jlassi yogurt	PIWPQPPP
jlatte cafe	RKQPTOOP
jlatte fruit	PWIPQPPP
jlatte milk	PHYPPPPP
jlatte nut	PLVPOPPP
jlatte sauce	OKWQNPPP
jlatte sugar	O\\CPRPPP
jlatte sweet	RYJQJPPP
jlatte vegetable	XLMPPPPP
jleeuwen sugar	NLQPTPPP
jlemak fish	NPKVRPPP
jlemon cafe	PLPPUPPP
jlemon drink	PMPPTPPP
jlemon spice	PKNPVPPP
jlemon sugar	PRMPQPPP
jlentil cheese	PSMPPPPP
jlentil vegetable	PRJPUPPP
jlettuce sauce	PYLPLPPP
jlettuce vegetable	PTMPPPPP
jlime drink	PJOPXPPP
jliver vegetable	PRSPJPPP
jlontong snack	PMVPMPPP
jlorraine vegetable	PULPOPPP
jlunch dish	POMPUPPP
jluwei vegetable	POUPLPPP
jmac dish	OMPPTPPP
jmac potato	TPPLPPPP
jmackerel bread	PXOPJPPP
jmaggi egg	PTLPPPPP
jmaggi vegetable	PULPOPPP
jmagnum nut	POUPMPPP
jmalatang vegetable	PJVPOPPP
jmamak drink	PSMPPPPP
jmango fruit	RTKPOPPP
jmango sauce	PLPPTPPP
jmarinara grain	NKWPQPPP
jmartini cafe	PPTPLPPP
jmash potato	PKUPPPPP
jmash vegetable	PXNPKPPP
jmaska cafe	PTMPPPPP
jmatcha sauce	PMSQPPPP
jmayonnaise bread	OOMPWPPP
jmayonnaise dish	PJMPYPPP
jmayonnaise potato	PMPPTPPP
jmayonnaise vegetable	PXMPLPPP
jmeal drink	PIWPPPPP
jmeal grain	NMVPOPPP
jmeal potato	PNRPPPPP
jmeatball dish	PJUPQPPP
jmeatball grain	PVJPQPPP
jmeatball potato	PTOPMPPP
jmeatball sauce	PLOPUPPP
jmeatloaf meat	PPLPTPPP
jmedame bread	OTMPPPPP
jmee dish	RMTPMPPP
jmee egg	PKVPOPPP
jmee meat	ONVPMPPP
jmelon cured	PXLPLPPP
jmelon fruit	PVMPMPPP
jmelt bread	RKRPRPPP
jmelt sandwich	PPVPKPPP
jmezze bread	PPTPMPPP
jmi bread	PNUPMPPP
jmi vegetable	MPMSSPPP
jmian egg	PKVPOPPP
jmian soup	MNVRKPPP
jmilk cafe	SKLPVPPP
jmilk fruit	OZJPMPPP
jmilk milk	PJWPPPPP
jmilk sauce	PMMPWPPP
jmilk sugar	OYPPHPPP
jmilk sweet	ROKNVPPP
jmilk yogurt	PNPPRPPP
jmilkshake milk	PMSPPPPP
jmilkshake sauce	PHXPPPPP
jmillet dish	PKMPXPPP
jmimosa alcohol	NPVPLPPP
jmimosa drink	PJVPPPPP
jmince dish	PROPNPPP
jmince grain	PVOPLPPP
jminestrone bread	NTOPOPPP
jminestrone grain	LNVPPPQO
jmini dish	PPWPJPPP
jmix nut	PNYPJPPP
jmocktail fruit	OOTPMPPP
jmojito drink	PPUPLPPP
jmojito sugar	PPTPLPPP
jmomo sauce	O[JPLPPP
jmorning bread	POUPLPPP
jmuesli milk	PVKPOPPP
jmuesli yogurt	OWNPMPPP
jmuffin cheese	PIVPQPPP
jmuffin fat	NUNPNPPP
jmushroom vegetable	PPKPVPPP
jmussel bread	OVMPMPPP
jnacho bean	PLVPNPPP
jnaengmyeon egg	PJVPPPPP
jnaengmyeon meat	PVKPPPPP
jnatural nut	PPLPTPPP
jneck meat	VOMPNPPP
jneep potato	PTPPLPPP
jnespresso sweet	POLPUPPP
jnoodle dish	PNNPUPPP
jnoodle egg	OYJPNPPP
jnoodle grain	QLUOOPPP
jnoodle milk	PKUPPPPP
jnoodle sauce	RQKPSPPP
jnoodle soup	OPMPUPPP
jnoodle vegetable	NMTPRPPP
jnugget potato	PTNPOPPP
jnut nut	PLPPUPPP
jnut sweet	PLNPVPPP
jo dish	PMUPNPPP
joat cafe	MQMPVPPP
joat cereal	PLVPNPPP
joat drink	OQUPLPPP
joat egg	PLTPPPPP
joat grain	PNOPTPPP
joat milk	NTTPKPOP
joat powder	PUNPMPPP
joat yogurt	PQOPPPPP
joatcake cheese	OWLPNPPP
joatmeal bean	PULPOPPP
joatmeal drink	PMTPOPPP
joatmeal egg	PTLPQPPP
joatmeal fruit	P]DPPPPP
joatmeal milk	OE[PRPPP
joatmeal nut	PTNPNPPP
joatmeal sugar	MUNPPPPP
joatmeal sweet	VKLPSPPP
jochazuke cafe	OLWPOPPP
jochazuke grain	PLTPOPPP
joil vegetable	PUOPLPPP
joj fruit	PJUPQPPP
jokonomiyaki meat	PPRPNPPP
jokonomiyaki vegetable	OMUPOPPP
jomelette bread	PXMPLPPP
jomelette cheese	PTLPQPPP
jomelette cured	STJPOPPP
jomelette egg	QJTPQPPP
jomelette fat	PMOPUPPP
jomelette potato	PNLPUPPP
jomurice grain	PPLPTPPP
jomurice soup	NULPPPPP
jone sweet	POLPUPPP
jonigiri dish	PLVPNPPP
jonigiri grain	OLUPPPPP
jonigiri meat	PULPOPPP
jonigiri vegetable	PLWPNPPP
jonion drink	PROPNPPP
jonion grain	PTOPMPPP
jonion sauce	PKNPXPPP
joyster snack	PMPPTPPP
jozoni sweet	PLTPPPPP
jpadang dish	PLXPMPPP
jpadang grain	ONTPOPPP
jpalmer cafe	PKVPPPPP
jpancake cured	PRNPQPPP
jpancake fruit	OWKPOPPP
jpancake powder	PMSPPPPP
jpancake sugar	N[GPQPPP
jpancake yogurt	PTLPPPPP
jpaneer bread	PVJPPPPP
jpanettone cheese	PULPPPPP
jpani fruit	PNRPPPPP
jpani sugar	PLWPMPPP
jpanini cheese	NOUPNPPP
jpao grain	PSNPPPPP
jpapaya dish	PMPPTPPP
jparatha yogurt	QVLPNPPP
jparfait cereal	PLVPNPPP
jparfait fruit	PKUPPPPP
jparfait yogurt	PMVPMPPP
jparmesan grain	PSNPPPPP
jparmi potato	PWOPJPPP
jparotta dish	PVOPKPPP
jpasta grain	PLVPNPRN
jpasta meat	OULPPPPP
jpasta sauce	SQKPQPPP
jpastrami sandwich	OMNPWPPP
jpatty bread	OYJPOPPP
jpav bread	PHYPPPPP
jpav dish	QIYPNPPP
jpav sauce	OJXPOPPP
jpeach cafe	POPPQPPP
jpeach drink	PJSPSPPP
jpeach fruit	PMNPUPPP
jpeach sauce	PTPPMPPP
jpeanut dish	UONPNPPP
jpeanut sweet	MMSPTPPP
jpecan cafe	PKPPVPPP
jpelau dish	ONVPMPPP
jpenguin cafe	LUPPOPPP
jpenne sauce	PVMPMPPP
jpepero sweet	PPTPLPPP
jpepper dish	NOMPVPPP
jpepper grain	QLTPPPPP
jpepper sauce	PUNONPPP
jpernil dish	PVOPLPPP
jpesto vegetable	PUNPLPPP
jpho dish	SQQPKPPP
jpho soup	SLPPQPPP
jpickle cheese	PUMPNPPP
jpickle snack	OVOPLPPP
jpie bean	PLPPTPPP
jpie fruit	SKQPQPPP
jpie potato	NMWPOPPP
jpie sauce	PYLPKPPP
jpie vegetable	O^FPNPPP
jpig cured	PLUPPPPP
jpineapple fruit	PUNPNPPP
jpita sauce	PVNPLPPP
jpizza bread	PLTPQPPP
jpizza cured	PMSPQPPP
jpizza dish	PLUPPPPP
jpizza sauce	PSNPOPPP
jplate dish	PKTPQPPP
jplate grain	PLUPPPPP
jplatter fish	POTPMPPP
jploughman vegetable	PIWPPPPP
jpng dish	PMWPLPPP
jpoha cafe	PWMPMPPP
jpok dish	PPTPLPPP
jpoke grain	OGXRQPPP
jpoke vegetable	PNRPPPPP
jpolenta vegetable	PSMPPPPP
jpongal dish	PVMPMPPP
jpop milk	PULPOPPP
jpopcorn fat	NOMPVPPP
jpoppi fruit	POLPUPPP
jpork dish	PLLPYPPP
jpork grain	PPLPTPPP
jpork soup	PMOPTPPP
jpork vegetable	PMMPWPPP
jpot grain	PPUPLPPP
jpot sauce	PUKPQPPP
jpot vegetable	PNXPKPPP
jpotato dish	PTLPQOPP
jpotato fish	PTMPPPPP
jpotato potato	PGSPWPPP
jpotato sandwich	PLPPTPPP
jpotato sauce	ONMRTPPP
jpotato soup	PKPPVPPP
jpotato vegetable	QTLPOPPP
jpoutine potato	PLVPNPPP
jpowder drink	OTNPOPPP
jppang egg	PKUPPPPP
jpretzel sauce	PTNPOPPP
jproffee shake	PLUPQPPP
jprotein milk	PTMPOPPP
jpudding fruit	PXIPPPPP
jpudding milk	PHYPQPPP
jpudding nut	PG[PPPPP
jpudding sauce	OWKPOPPP
jpumpkin bean	PWMPLPPP
jpumpkin dish	PJPPWPPP
jpupusa bean	PMUPOPPP
jpuri yogurt	PNTPOPPP
jputtu dish	PWPPJPPP
jquesadilla bread	PKUPQPPP
jquesadilla sauce	PZGPOPPP
jquich vegetable	O[JPNPPP
jquinoa bean	PWKPNPPP
jraita yogurt	PLUPPPPP
jramen dish	RUJPNPPP
jramen meat	SOQPNPPP
jramen other	PMVPMPPP
jramen soup	PMMRUPPP
jramyeon egg	PVJPPPPP
jraspberry sweet	OPOPRPPP
jratatouille vegetable	PRWPGPPP
jravioli vegetable	PMVPMPPP
jraw vegetable	POKPVPPP
jrefresher fruit	PPTPLPPP
jreuben cured	PKUPPPPP
jrhubarb yogurt	PTPPLPPP
jrib grain	PLPPUPPP
jrib vegetable	PUMPNPPP
jrice bean	OXLPOPPP
jrice fat	PPKPUPPP
jrice fish	OUNPNPPP
jrice grain	OFYOSPRP
jrice meat	PQUPKPPP
jrice milk	PKPPUPPP
jrice soup	NWNPOPPP
jrice sugar	PKRPTPPP
jrice sweet	UNMPQPPP
jrice vegetable	QTNPNPPP
jricotta dish	PMOPTPPP
jricotta fruit	PTLPPPPP
jrisotto vegetable	QJUPPPPP
jrissole vegetable	PUMPNPPP
jroasted grain	PVKPOPPP
jrojak bread	PLVPNPPP
jrojak fish	OPSPNPPP
jroll bean	PTKPRPPP
jroll bread	MJUPTPPP
jroll cafe	PVMPNPPP
jroll cured	PJWPPPPP
jroll egg	OLVPPPPP
jroll fat	MTOSNPPP
jroll fish	PMSPQPPP
jroll grain	OKYPNPPP
jroll sandwich	UONPOPPP
jroll sauce	PTNQLPPP
jrooibo cafe	PLPPUPPP
jroot alcohol	ONPPTPPP
jroti dish	NWOPMPPP
jroti vegetable	OYMPKPPP
jrum drink	POOPRPPP
jrye bread	PLPPUPPP
jryvita cheese	OVLPPPPP
jsabzi dish	PVMPMPPP
jsalad alcohol	QVLONPPP
jsalad bean	OJ[PNPPP
jsalad bread	OWGRRPPP
jsalad cafe	PWLPMPPP
jsalad cheese	NE[RQPPP
jsalad drink	PUKPOPPP
jsalad egg	PKTPRPPP
jsalad fat	PGXPQPPP
jsalad fish	PGWPRPPP
jsalad fruit	OMYPLPPP
jsalad grain	ONWPMPPP
jsalad meat	PLWPMPPP
jsalad nut	MLXOOPPP
jsalad sandwich	QPLPTPPP
jsalad sauce	OFVOVPOP
jsalad soup	PULPPPPP
jsalad sugar	VOLPOPPP
jsalad sweet	PPKPVPPP
jsalad vegetable	ODZSRPPP
jsalmon egg	PSNPPPPP
jsalmon grain	OYKPOOPP
jsalmon potato	PSOPOPPP
jsalmon sauce	PNOPSPPP
jsalmon spice	PMOPTPPP
jsalmon vegetable	PRNPQPPP
jsalt cafe	PMPPTPPP
jsalt snack	PLOPVPPP
jsalt sweet	POMPTPPP
jsambar dish	PIVPRPPP
jsamgyeopsal vegetable	PULPOPPP
jsamosa cafe	TSMPMPPP
jsandwich bread	OE\\ORPOP
jsandwich cafe	P]IPKPPP
jsandwich cheese	PEVPWPPP
jsandwich cured	OF[PQPPP
jsandwich drink	SSNPLPPP
jsandwich egg	PKXPNPPP
jsandwich fat	PKVPPPPP
jsandwich fish	PKTPQPPP
jsandwich fruit	PUPPLPPP
jsandwich grain	PNUPNPPP
jsandwich meat	NLWPPPPP
jsandwich sauce	PIXPPPPP
jsandwich snack	RYJPLPPP
jsandwich spice	POTPMPPP
jsandwich sugar	OLTPQPPP
jsandwich sweet	ORLPSPPP
jsandwich vegetable	NPSRMPPP
jsangria sandwich	WNNPMPPP
jsardine bread	OSLPQPPP
jsatay bean	PMLPWPPP
jsauce grain	PNOPUPPP
jsauce meat	OMNPVPPP
jsauce sauce	PMOPTPPP
jsauce vegetable	PRNPQPPP
jsausage bean	PVMPNPPP
jsausage bread	LTLQSPPP
jsausage potato	PUJPQPPP
jsausage sandwich	NMOOYOOO
jsauteed vegetable	PLPPTPPP
jscallop spice	PJWPPPPP
jscallop vegetable	OVNPNPPP
jschnitzel vegetable	PSMPPPPP
jscone sugar	QVMPMPPP
jseed cafe	PTOPMPPP
jset bread	NLVPPPPP
jset cafe	PJVPQPPP
jset dish	OKVPPPPP
jset egg	PLSPRPPP
jset grain	PGZPOPPP
jset vegetable	PMVPMPPP
jshabu meat	PLUPOPPP
jshabu vegetable	PLUPPPPP
jshake cafe	PLUPOPPP
jshake drink	OH[PNPPP
jshake fruit	QLVONPPP
jshake milk	PE[PQPPP
jshake powder	PIXPOPPP
jshake shake	PLRPRPPP
jshake sugar	PMSPPPPP
jshake sweet	PMXPLPPP
jshakshuka bread	PWJPPPPP
jshandy alcohol	OOUPLPPP
jshandy drink	OOTPOPPP
jshaobing sandwich	PWNPKPPP
jshaomai grain	UKQPOPPP
jshortbread sweet	PPUPKPPP
jshrimp alcohol	PULPPPPP
jshrimp dish	PMNPVPPP
jshrimp nut	PJSPSPPP
jsilverside sauce	PVNPLPPP
jsiumai dish	RVNPJPPP
jskewer sauce	PULOPPPP
jskin cheese	PMOPTPPP
jskyr fruit	PULPNPPP
jslice nut	PULPOPPP
jslice sandwich	PPUPKPPP
jslider meat	PNVPLPPP
jsmoothy bread	PVMPMPPP
jsmoothy cereal	PMVPMPPP
jsmoothy drink	THSPQPPP
jsmoothy egg	PUKPPPPP
jsmoothy fruit	QA\`PNPPP
jsmoothy milk	PFZPQPPP
jsmoothy nut	PE[PQPPP
jsmoothy powder	PGVPTPPP
jsmoothy sugar	PIWPPPPP
jsmoothy vegetable	RHXPNPPP
jsmoothy yogurt	PH[PMPPP
jsmore sweet	PMZPJPPP
jsnapple fruit	PJOPVPPP
jsoba fish	PULPPPPP
jsoba vegetable	PTLPPPPP
jsoda sweet	NPTPNPPP
jsoldier sauce	PSNPPPPP
jsorbet fruit	PMTPOPPP
jsotteok dish	VPPPJPPP
jsoup bread	OaGOKPPP
jsoup fruit	PLSPQPPP
jsoup sandwich	PWNPKPPP
jsoup soup	MNWQMPPP
jsoup sweet	UQLPOPPP
jsoup vegetable	NL[PLPPP
jsour fruit	OMTPPPPP
jsoy cafe	PNPPSPPP
jsoyjoy fruit	POTPMPPP
jspaghetti sauce	PSMPPPPP
jspider sweet	PLVPOPPP
jspinach sweet	PWMPLPPP
jsplit sweet	PKXPMPPP
jspritzer alcohol	PNWPKPPP
jsprout dish	PMOPUPPP
jsquare dish	UPOPMPPP
jsquash dish	PLMPWPPP
jsteak grain	OWLPNPPP
jsteak meat	QLPPSPPP
jsteak vegetable	PXKPNPPP
jstew bread	PVKPPPPP
jstew dish	MTMSOPPP
jstew grain	OVKPPPPP
jstirfry fat	PLTPPPPP
jstirfry grain	OZHQNPPP
jstirfry meat	PJTPSPPP
jstirfry sauce	PJVPPPPP
jstirfry soup	POVPKPPP
jstirfry vegetable	PHUPTPPP
jstrawberry sweet	OTNPOPPP
jstroopwafel cafe	LWOPNPPP
jsub cheese	OLTPQPPP
jsub cured	PNUPMPPP
jsukiyaki egg	PVJPPPPP
jsultana sugar	PSOPNPPP
jsum dish	PJUPQPPP
jsundae dish	PUOPLPPP
jsundae sweet	SLWNMPPP
jsupper dish	PMUPNPPP
jsupper snack	PMVPNPPP
jsushi dish	QIRPUPPP
jsushi fruit	ULOPPPPP
jsushi vegetable	PQKPTPPP
jsweet yogurt	PKPPUPPP
jsyrup cured	PWNPLPPP
jtabbouleh grain	PLUPOPPP
jtabbouleh spice	NOTPPPPP
jtaco bread	PKUPPPPP
jtaco cheese	PKWPNPPP
jtaco egg	PMSPPPPP
jtaco fish	OOSPOPPP
jtaco fruit	QJVPOPPP
jtaco meat	POHPYPPP
jtaco vegetable	OOWPLPPP
jtagine grain	OWKPOPPP
jtaiyaki sweet	NOWPLPPP
jtamagoyaki egg	PMSPPPPP
jtamale meat	OMUPOPPP
jtanghulu sweet	PMTPPPPP
jtea bread	PTNPPPPP
jtea cafe	MMQRSPPP
jtea drink	QOLPTPPP
jtea egg	SLMPTPPP
jtea fruit	NJYPOPPP
jtea grain	VNMPOPPP
jtea milk	NYKQNPPP
jtea sandwich	POTPNPPP
jtea sugar	NORSNPPP
jtea sweet	NPRQPPPP
jteishoku grain	PKVPOPPP
jteishoku soup	PJWPOPPP
jtempeh grain	PWKPNPPP
jtemple drink	PLVPNPPP
jthai grain	SKRPQPPP
jthali bread	PD\\PPPPP
jthali dish	PLWPNPPP
jthali snack	PIWPPPPP
jtikka spice	PMUPOPPP
jtinda dish	PTOPMPPP
jtiramisu cheese	ONTPOPPP
jtiramisu vegetable	PLTPPPPP
jtkg egg	PJVPPPPP
jtoast bread	PD^PPPPP
jtoast cafe	SQQPKPPP
jtoast fat	QUOPMPPP
jtoast fruit	RSKPPPPP
jtoast nut	PUNPNPPP
jtoast sandwich	PLSPRPPP
jtoast soup	MWNPOPPP
jtoast sugar	OZMPLPPP
jtoasty cheese	QIWPOPPP
jtoasty cured	PKWPOPPP
jtoasty vegetable	PMSPPPPP
jtoddy drink	PPUPLPPP
jtofu egg	PVMPNPPP
jtofu grain	P[HPNPPP
jtofu sauce	NMVPOPPP
jtofu vegetable	ONLPWPPP
jtomato cheese	PSJPSPPP
jtomato dish	RKNPUPPP
jtomato egg	PLPPTPPP
jtomato grain	PJSPTPPP
jtomato sauce	OJOQXPPP
jtomato soup	OKOPWPPP
jtomato spice	PUNPNPPP
jtonic drink	PPKPUPPP
jtonic fruit	PJVPPPPP
jtorta meat	MLVPPPPP
jtortilla dish	PJQPVPPP
jtortilla egg	PSOPNPPP
jtrifle sugar	PPTPLPPP
jtrifle sweet	POWPJPPP
jtruly fruit	PNTPNPPP
jtteokbokki sauce	PJTPRPPP
jtteokbokki snack	PJSPSPPP
jtuan bread	OMWPMPPP
jtuna sauce	O[KPLPPP
jtuna snack	PWMPLPPP
jturkey fruit	PNLPVPPP
jturkey grain	PVLPOPPP
jturkey sandwich	PLOPVPPP
jtwister fruit	PNUPLPPP
jupma vegetable	PJVPPPPP
jvada sweet	OXKPNPPP
jvegetable bread	PLUPPPPP
jvegetable egg	PNPPRPPP
jvegetable grain	PJOPWPPP
jvegetable sauce	PHOPZPPP
jvegetarian grain	PNUPNPPP
jvodka drink	PMVPNPPP
jwaffle fruit	MYJPPPPP
jwaffle nut	PWNPLPPP
jwalnut sugar	PVNPMPPP
jwasabi vegetable	PIPPWPPP
jwater snack	PLPPTPPP
jwater sweet	PWOPJPPP
jweetabix yogurt	PJVPPPPP
jweetbix milk	PULPOPPP
jwheat milk	PUNPNPPP
jwhey milk	PYFPQPPP
jwhite egg	PSIPTPPP
jwhite sweet	PTMPOPPP
jwholemeal bread	PNPPRPPP
jwine cheese	PTNPNPPP
jwing dish	PVPPJPPP
jwing vegetable	PWJPOPPP
jwingstop spice	PNUPMPPP
jwrap bread	PKSPRPPP
jwrap cheese	OMVOPPPP
jwrap cured	MNMVRPPP
jwrap dish	PMVQLPPP
jwrap egg	PNUPMPPP
jwrap fruit	SWIPNPPP
jwrap sauce	OI[OOPPP
jwrap snack	MTQPNPPP
jwrap vegetable	OHZPOPPP
jyakitori bean	PSPPNPPP
jyakitori meat	PQUPJPPP
jyogurt cereal	LWNRMPPP
jyogurt fruit	PTNPNPPP
jyogurt milk	PKVPOPPP
jyogurt nut	OYKPNPPP
jyogurt sugar	OVLPOPPP
jyogurt sweet	MXJPROPP
jyopro fruit	PWKPMPPP
jytf dish	PPUPKPPP
jyuanyang cafe	PLUPPPPP
jyuenyeung cafe	NNUPOPPP
jzenzai sweet	OKWPOPPP
jzero drink	PMNPUPPP
jzhajiangmian sauce	PPKPUPPP
jzi dish	PKRPSPPP
jzosui egg	PLUPPPPP
j\u4e24\u9938\u996d dish	PNUPMPPP
j\u6392\u9aa8\u4fbf\u5f53 grain	PKUPPPPP
j\u756a\u8304\u7092\u86cb meat	PUNPMPPP
j\u9ec4\u7116\u9e21\u7c73\u996d grain	PNUPNPPP
k^ 196doublelemon	OJPSTPPP
k^ 5star	UKPPPPPP
k^ afternoontea	UKPPPPPP
k^ apple	PSOOPPPP
k^ applecidervinegar	ULPPOPPP
k^ arugula	UKQPPPPP
k^ bagel	MUOOPPPP
k^ banana	LVOPPPPP
k^ bean	VKOPPPPP
k^ bhutta	LUPPPPPP
k^ blackeyedpea	ULPPOPPP
k^ bowl	QOPPOSOO
k^ bread	TMPPPPPP
k^ breadandbutter	TLPPPPPP
k^ breakfastsandwich	NUPPNPPP
k^ bun	VKPPPPPP
k^ candy	WIPPPPPP
k^ cappuccino	LUPPPPPP
k^ caramel	UKPPPPPP
k^ celery	LUOPPPPP
k^ cheshirecheese	SNPPPPPP
k^ chilipepper	SMPPPPPP
k^ christmadinner	MSPPPPPP
k^ cinnamonroll	UKPPPPPP
k^ cocoa	UKPPPPPP
k^ cortado	KUPPPPPP
k^ crabby	TLPPPPPP
k^ crackling	YGPPPPPP
k^ crepe	KUPPPPPP
k^ custard	YGPPPPPP
k^ cutting	SMPPPPPP
k^ dabba	WIPPPPPP
k^ dahi	WJPPPPPP
k^ dietcoke	VKPOPPPP
k^ egg	VNNPOPPP
k^ eggwhite	WKOPPPPP
k^ falafel	MRRPPPPP
k^ fish	UKPPPPPP
k^ ginger	MSPPPPPP
k^ girldinner	TLPPPPPP
k^ halfbaked	YGPPPPPP
k^ herb	TLPPPPPP
k^ hotelbreakfast	YGPPPPPP
k^ hummus	KUPPPPPP
k^ ice	TLPPPPPP
k^ jelly	IXPPPPPP
k^ jerseymikeregular	UKPPPPPP
k^ kebab	WIPPPPPP
k^ kimchi	TKQPPPPP
k^ lemon	WIPPPPPP
k^ lunchbox	TLPPPPPP
k^ mealprepbox	VKPPOPPP
k^ minestrone	KUPPPPPP
k^ mint	SNOPPPPP
k^ munchy	TLPPPPPP
k^ mutton	TLPPPPPP
k^ ninetyninecone	ULPPOPPP
k^ noodle	MTPPPOPP
k^ oat	OWMPOOPP
k^ oatlatte	OTPPNOPP
k^ oldfashioned	VLPPPOPP
k^ omelette	LUPPPPPP
k^ onion	WJPOPPPP
k^ oyster	ULPPPPPP
k^ peasoup	VJPPPPPP
k^ pepper	UKRPOPPP
k^ popcorn	MTPPPPPP
k^ port	UKPPPPPP
k^ proteinbar	LVPPPPPP
k^ rasher	VJPPPPPP
k^ rib	SNPPPPPP
k^ rice	YJOOPPPP
k^ riceandgreen	PMUPNPPP
k^ risotto	KVOPPPPP
k^ roll	WIPPPPPP
k^ rye	UKPPPPPP
k^ salad	JWPPPPPP
k^ saladbar	VKPPOPPP
k^ salt	SMPPPPPP
k^ sangria	NRPPPPPP
k^ seed	UKPPPPPP
k^ shady	UKPPPPPP
k^ sherry	UMOPPPPP
k^ skyr	KUPPPPPP
k^ smallfry	UKPPPPPP
k^ smoothy	LVOPPPPP
k^ soy	LVPPOOPP
k^ squid	VJPPPPPP
k^ steak	LTPPPPPP
k^ sugar	UKPPPPPP
k^ sundaylunch	TLPPPPPP
k^ sweet	TNOPPPPP
k^ syrup	VJPPPPPP
k^ taromilktea	ULPPOPPP
k^ tea	WJPPPPPP
k^ toasty	TNOPOPPP
k^ tomato	TLPPPPPP
k^ tuna	NTOPPPPP
k^ tunainspringwater	PITPTPPP
k^ vegetable	LUPPPPPP
k^ wedge	LRPPPSPP
k^ wholefoodhotbar	YHPPOPPP
k^ wholemeal	LVOPPOPP
k^ wine	SMPPPPPP
k^ yogurtcoveredraisin	PIVPRPPP
k^ \u5c0f\u9f99\u867e	UKPPPPPP
kaioli lemon	PULPOPPP
kalphonso mango	PNOPTPPP
kamericano milk	NULQPPPP
kamti amtibhaat	PUPPLPPP
kapple almond	PUPPKPPP
kapple cinnamon	ONOPUPPP
karugula salad	PNPPRPPP
kavocado egg	PUMPNPPP
kavocado ricebowl	PLPPTPPP
kavocado sourdough	PSQPLPPP
kayam nasiimpit	PMSPOPPP
kbacon avocado	PKOPVPPP
kbagel butter	PVMPNPPP
kbagel creamcheese	RUMPLPPP
kbaguette chickenmayonnaise	POVPLPPP
kbakar rotibakarkaya	POUPMPPP
kball grassjelly	PPMPTPPP
kbanana apple	PUMPNPPP
kbanana honey	PUOPMPPP
kbanana oat	OPMPSPPP
kbao beef	PVMPMPPP
kbao custard	OLUPPPPP
kbao green	PPKPUPPP
kbao soymilk	PUKPPPPP
kbar birthdaycake	OLUPPPPP
kbar orange	PSIPTPPP
kbar yogurt	PKTPQPPP
kbarebell barebelloreo	PPUPLPPP
kbean snappot	VLPPNPPP
kbeef mustard	PLPPTPPP
kbeef pepper	PMOPTPPP
kbeignet powderedsugar	UKRPOPPP
kbenedict poachedegg	PKUPPPPP
kbento rice	PKWPNPPP
kbhaat mattha	PTLPPPPP
kbhaji puri	PLTPPPPP
kbhurji egg	PLUPPPPP
kbhurji oil	OMTPPPPP
kbhurji pav	PUKPPPPP
kbibimbap egg	NPLWPPPP
kbibimbap eggrice	PPSPMPPP
kbibimbap gochujang	PLTPPPPP
kbibimbap kimchi	PXIPPPPP
kbiryani nasibiryanichicken	PPUPKPPP
kbiryani raita	OYHQOPPP
kbiscuit chocolate	PPKPUPPP
kbiscuit sausage	PTLPPPPP
kbite bacon	PMUPOPPP
kblt bacon	PLUPOPPP
kblt rasherofbacon	OLTPQPPP
kblueberry banana	PNOPTPPP
kbokkeum rice	PVLPNPPP
kbolognese courgetti	PTMPPPPP
kbournvita milk	PJVPPPPP
kbowl avocado	PLXPMPPP
kbowl banana	PNUPLPPP
kbowl beef	PPKPUPPP
kbowl brownrice	PLTPQPPP
kbowl chickenrice	POVPKPPP
kbowl egg	PLTPOPPP
kbowl fage	PLTPPPPP
kbowl granola	OJXPOPPP
kbowl quinoa	NMWPOPPP
kbowl rice	PIQTSPPP
kbowl salsa	PKRPTPPP
kbowl soba	PLTPPPPP
kbowl strawberry	PNRPPPPP
kbowl tahini	PKXPNPPP
kbowl turkey	PLUPPPPP
kbread breadbutter	PTPPLPPP
kbread oliveoil	PTMPPPPP
kbread raisin	PLOPUPPP
kbroccoli gravy	PSPPMPPP
kbroccoli whiterice	PSMPPPPP
kbruschetta tomato	PMWPLPPP
kbry cracker	PTPPMPPP
kbun butter	OSLPRPPP
kbungeoppang custard	ONVPMPPP
kburger batteredcod	PNSPPPPP
kburger burgerwithcheese	POVPKPPP
kburger burgerwiththelot	POLPVPPP
kburger corn	PTMPOPPP
kburger lettuce	PLVPNPPP
kburger lettucewrap	PMTPPPPP
kburger patty	TLNPSPPP
kburger sweetpotatofry	PWJPPPPP
kburger tomato	TKQPPPPP
kburrata tomato	PUOPLPPP
kburrito carnita	PMUPNPPP
kburrito guacamole	SNSPMPPP
kburrito rice	PJYPMPPP
kburrito ricebowl	POKPUPPP
kbutter almond	PKPPVPPP
kbutter banana	POLPUPPP
kbutter egg	PUNPMPPP
kbutter pav	PKTPQPPP
kbutter strawberry	PTOPNPPP
kbutter tahini	PMOPTPPP
kbutter toast	LQOPTPPP
kcake avocado	PTMPOPPP
kcake creamcheeseicing	PLTPQPPP
kcake custard	POVPLPPP
kcake jam	OTLPPPPP
kcake peanutbutter	URNMNPPP
kcake taro	PLUPPPPP
kcaprese mozzarella	POTPNPPP
kcarrot potato	OTPPMPPP
kcart chickengyro	PPVPJPPP
kcashew stirfry	PMPPTPPP
kcasserole cream	PPUPKPPP
kcelery peanutbutter	PVNPMPPP
kcereal milk	PUKPPPPP
kcha yam	PMTPOPPP
kchai honey	NVKQPPPP
kchai soy	PLVPOPPP
kchawal rice	PJWPPPPP
kcheddar tea	PUPPKPPP
kcheese bacon	OQMPSPPP
kcheese caper	PVNPLPPP
kcheese chive	PUNPNPPP
kcheese choppedcheeseonasub	PPSPMPPP
kcheese croissant	KMWPQPPP
kcheese ham	PTLPPPPP
kcheese pineapple	PTNPNPPP
kcheese readymeal	UNPPMPPP
kcheese sausage	PVLPOPPP
kcheese sourdough	PLVPOPPP
kcheese strawberry	PJPPVPPP
kcheeseburger fry	OVKQOPPP
kchicken avocado	PIPPWPPP
kchicken bacon	PKOPVPPP
kchicken butterchickenrice	PVPPKPPP
kchicken chickenrice	PUOPLPPP
kchicken drumstick	PNNPUPPP
kchicken eggfriedrice	PWOPJPPP
kchicken flatbread	PMOPTPPP
kchicken jerkchickenriceandpea	PTPPLPPP
kchicken orzo	PKPPUPPP
kchicken pesto	PLOPVPPP
kchicken roti	PWPPIPPP
kchicken spicyrice	PWLPNPPP
kchicken sweetpotato	PVOPKPPP
kchicken wine	POMPTPPP
kchilaquile egg	PWIPPPPP
kchili rice	OVKQOPPP
kchili tomato	PJPPWPPP
kchocolate coconutmilk	UPMPNPPP
kchop applesauce	PSMPPPPP
kchow beancurry	PMSPPPPP
kchowder oyster	PULPOPPP
kclam basil	POKPVPPP
kcob egg	PUOPMPPP
kcocktail tequila	PPSPMPPP
kcoffee bagel	PTPPLPPP
kcoffee coffeemilk	PUPPKPPP
kcoffee cream	OZLPKPPP
kcoffee latte	PPNPSPPP
kcoffee milk	OLVPOPPP
kcoffee oatmilk	PUKPOPPP
kcooky cooky	OUNPNPPP
kcorn cob	TLOPQPPP
kcorona lime	PWLPNPPP
kcracker bry	NVNPNPPP
kcream cheese	PLOPUPPP
kcream creamtea	PUPPKPPP
kcream onion	PKPPVPPP
kcrepe nutella	PKUPPPPP
kcrisp chocolate	PVNPLPPP
kcroute pastry	MOUPOPPP
kcrumble custard	MXJSNPPP
kculture cottagecheese	PMOPTPPP
kcurry beef	PPLPUPPP
kcurry boiledegg	PKUPPPPP
kcurry curryrice	PVPPJPPP
kcurry jasminerice	PTMPPPPP
kcurry pickle	NRLTPPPP
kcurry spinach	PSKPRPPP
kcurry vegetable	PPVPJPPP
kcurry vegetablecurrywithrice	PLOPUPPP
kdabeli potato	PPLPTPPP
kdakbal jumeokbap	PTPPLPPP
kdal brownrice	PTLPPPPP
kdal chicken	PUMPMPPP
kdal dalandrice	PTPPMPPP
kdal dalbhaat	PVPPJPPP
kdal rice	MSOQOPPP
kdal roti	QSLPPPPP
kdaliya vegetable	PMTPOPPP
kdate peanutbutter	PVJPPPPP
kdaz greentea	PMPPTPPP
kdecaf nondairymilk	PMNPTPPP
kdhansak brownrice	PVKPOPPP
kdigestive tea	KUPPPPPP
kdinner stuffing	PLUPOPPP
kdog mozzarella	POSPNPPP
kdon rice	OIWPPPPP
kdoodh milk	POQPPPPP
kdosa chutney	OUMPOPPP
kdosa sagu	PVNPLPPP
kdosa sambar	PTMPOPPP
kdosirak bulgogi	ONUPMPPP
kdoughnut jam	RLQPQPPP
kdouhua douhuawithpeanut	PTPPLPPP
kduck wrap	UNPPNPPP
kegg avocado	PSMPQPPP
kegg bacon	PVHPTPPP
kegg cauliflowerrice	PMPPSPPP
kegg egg	PLUPPPPP
kegg milk	PLVPNPPP
kegg porkcongee	PLOPUPPP
kegg spinach	PNMPTPPP
kespresso sugar	PSOPNPPP
kfafda fafdajalebi	PTPPLPPP
kfalooda rosesyrupmilk	PPTPLPPP
kfan pork	PTJPRPPP
kfan rice	OIZONPPP
kfashioned bitter	PPTPMPPP
kfashioned sugar	PMUPNPPP
kfig jam	PLPPTPPP
kfish fishandchip	OMPPTPPP
kfish papadum	PJVPPPPP
kfish rice	QJOPUPPP
kflatbread cottagecheese	PKUPPPPP
kfrappuccino caramel	PNUPNPPP
kfrittata egg	PNUPMPPP
kfrittata potato	NMWPNPPP
kfru raspberry	PMNPUPPP
kga chickennoodle	PMVPMPPP
kgammon egg	PUMPNPPP
kgammon pineapple	PUMPNPPP
kgarlic rice	PKPPUPPP
kgelato hazelnut	POSPMPPP
kgelato orange	TNOPPPPP
kgelato pistachio	PKUPPPPP
kgnocchi tomatosauce	PTRPKPPP
kgoreng taugeh	ONNUPPPP
kgow siumai	OUNPOPPP
kgozleme lemon	PTLPPPPP
kgrapefruit sugar	MTPSLPPP
kgreen rice	PVPPKPPP
kgukbap rice	ONWPMPPP
kguksu boiledegg	PULPOPPP
kgum watermelon	PMTPOPPP
kgumbo rice	PXIPPPPP
kgyro tzatziki	PKWPOPPP
kgyudon beef	PPUPKPPP
kgyumeshi rawegg	PSMPPPPP
khaidilao beef	PPTPLPPP
kham pineapple	PJPPVPPP
khambagu rice	PTMPOPPP
khash brownsauce	PVKPOPPP
khash sweetpotato	PMVPMPPP
kheytea tarofreshmilk	PPVPJPPP
khighball whiskey	PPSPMPPP
khobnob tea	NVNPNPPP
khole oniongravy	PTOPNPPP
khoneycomb yoajung	TOPPMPPP
khorlick milk	OLVPOPPP
khoroyoi peach	PKWPNPPP
khotdog bun	PNSPOPPP
khotdog frankfurter	PLTPPPPP
khuangfeihong malacrayfish	PPVPJPPP
khummus carrot	PUPPKPPP
kidli potato	MUNPPPPP
kjagariko jagarikosalad	PPXPHPPP
kjam toast	OMPPUPPP
kjatz frenchoniondip	PUOPLPPP
kjelly grape	PMTPOPPP
kjelly lemon	OLUPPPPP
kjelly skippy	OLWOOOOP
kjerry strawberry	PPKPUPPP
kjicama mango	PWOPJPPP
kjjamppong noodle	ROKPSPPP
kjjigae ramen	ONUPNPPP
kjjigae rice	PUKPPPPP
kjuice apple	PIWPPPPP
kjuice carrot	NLVPPPPP
kjuice ginger	PNVPMPPP
kjuice orange	OKVPPPPP
kjuice watermelon	PPTPLPPP
kk milk	PQOPPPPP
kkachang jelly	PPUPKPPP
kkalguksu chickennoodle	PPVPJPPP
kkalguksu geotjeori	PTMPPPPP
kkhachapuri bread	MMTPQPPP
kkhichdi papad	NUNPPPPP
kkimbap egg	PLVPNPPP
kkimchi tofu	PMNPUPPP
kkombucha ginger	POTPNPPP
kkongguksu noodle	POUPLPPP
kkorma rice	PSMPPPPP
kkronenbourg lager	PNNPTPPP
kkueh beehoonkuehdry	PPTPLPPP
kkueh chaipoh	PKUPPPPP
kkueh coconut	POUPLPPP
kkueh peanut	NOUPOPPP
kkulcha chole	PVMPNPPP
klarb stickyrice	PUMPNPPP
klasagna salad	PVOPKPPP
klassi mango	MNVPPPPP
klatte almondmilk	PMTPOPPP
klatte coconutmilk	PKWPOPPP
klatte espresso	PMTPOPPP
klatte pear	NUNPPPPP
klatte soy	PKWPNPPP
klatte syrup	OSKQRPPP
klatte wholemilk	PMUPPPPP
kleeuwen honeycomb	NLQPTPPP
klemak coconutrice	PKUPPPPP
klemak nasilemakwithchicken	POKPVPPP
klemon ginger	PKPPUPPP
klentil onion	PSJPSPPP
klentil sourcream	PNWPKPPP
klontong ricecake	PMVPMPPP
klox creamcheese	PUOPLPPP
kluwei broccoli	POUPLPPP
kmac fry	TPPLPPPP
kmac macandcheese	PMPPTPPP
kmackerel toast	PWOPJPPP
kmaggi egg	PTLPPPPP
kmagnum almond	POUPMPPP
kmamak limauiced	PSMPPPPP
kmatcha soy	PLUPPPPP
kmate kcalmatecheese	PPVPJPPP
kmayonnaise jacketpotato	PMPPTPPP
kmeal bananaleaf	XMLPOPPP
kmeal rice	NMVPOPPP
kmeatball marinara	PLOPUPPP
kmeatball mash	PTOPMPPP
kmeatball meatball	PKUPPPPP
kmeatball spaghetti	PVKPNPPP
kmeatloaf beef	PPLPTPPP
kmee charsiu	PNUPMPPP
kmee wontonmeedry	PPTPLPPP
kmelt tunameltonrye	PPVPKPPP
kmi baguette	PNUPMPPP
kmi pate	OOSRMPPP
kmian banmiansoup	PPUPKPPP
kmian egg	PLUPOPPP
kmilk banana	PWLPNPPP
kmilk cooky	VPOMNPPP
kmilk milk	PKVPPPPP
kmilk sugar	OUMQNPPP
kmilkshake milk	PMSPPPPP
kmilkshake whippedcream	PJVPPPPP
kmilo milk	PULPPPPP
kmince minceandpotato	PUPPKPPP
kminestrone pasta	MPTPPPPP
kmini idlivada	PPVPJPPP
kmix raisin	PKVPOPPP
kmojito sugar	PPTPLPPP
kmomo mayonnaise	OVMPOPPP
kmuesli yogurt	OUOPNPPP
kmuesli yogurtraisin	PPUPLPPP
kmuffin butter	NUNPNPPP
kmuffin fruit	ONOPTPPP
kmuffuletta salad	PPLPTPPP
knaengmyeon buckwheat	NNUPNPPP
knaengmyeon egg	PJVPPPPP
knaengmyeon galbi	PVKPPPPP
knatural almond	PPLPTPPP
kneck congeeheiya	VOMPNPPP
kneep potato	PTPPLPPP
knoodle cheese	PMOPSPPP
knoodle cilantro	MTMSPPPP
knoodle egg	PVMPOPPP
knoodle milk	PKUPPPPP
knoodle noodle	ONWOMPPP
knoodle salad	PKNPVPPP
ko oysteregg	PMUPNPPP
koat almond	PKSPRPPP
koat almondbutter	PSNPPPPP
koat banana	PMVPNPPP
koat chia	PMSPPPPP
koat egg	PKVPPPPP
koat honey	PLPPUPPP
koat milk	NMVPOPPP
koat oat	PKWPNPPP
koat oatmilk	OYNPKPOP
koat water	OQUPLPPP
koat whey	PSOPNPPP
koat yogurt	PQOPPPPP
koatcake cheddar	PTMPPPPP
koatmeal banana	N\\HPOPPP
koatmeal brownsugar	PQKPVPPP
koatmeal honey	LVNQOPPP
koatmeal soymilk	PLTPPPPP
koatmeal taukwa	PTLPOPPP
koatmeal walnut	PULPOPPP
koatmeal water	PLUPOPPP
koatmeal wholemilk	OJYPPPPP
kochazuke rice	PLTPOPPP
koden tomyam	PLVPNPPP
kokonomiyaki cabbage	OMUPOPPP
kokonomiyaki pork	PPRPNPPP
komelette cheese	PUIPSPPP
komelette egg	QHVPQPPP
komelette feta	PWKPOPPP
komelette ham	PWJPOPPP
komelette mushroom	PULPOPPP
komelette pepper	PLUPPPPP
komelette spinach	PUNPMPPP
komelette toast	PUPPKPPP
komelette tomato	PMOPTPPP
komurice rice	PPLPTPPP
konigiri rice	OLUPPPPP
konigiri tunamayonnaise	PKUPQPPP
konion creamcheese	PLPPTPPP
koyster cracker	PLPPTPPP
kozoni mochi	PLTPPPPP
kpadang rendang	PNUPNPPP
kpadang rice	ONTPOPPP
kpalmer icedtea	PKVPPPPP
kpancake bacon	PTMPOPPP
kpancake banana	PLUPPPPP
kpancake blueberry	PWJPPPPP
kpancake lemon	OVLPPPPP
kpancake maplesyrup	OVMPPPPP
kpancake nutella	PWJPPPPP
kpancake whey	PMSPPPPP
kpanettone mascarpone	PULPPPPP
kpani lemon	PNRPPPPP
kpani sugar	PLWPMPPP
kpao rice	PSNPPPPP
kpapaya sambar	PMPPTPPP
kparfait berry	PLUPPPPP
kparfait granola	PLUPOPPP
kparfait yogurt	PMVPMPPP
kparmi chip	PWOPJPPP
kpasta chicken	OULPPPPP
kpasta rao	PVMPMPPP
kpasta salad	PJPPVPPP
kpasta tuna	PVKPPPPP
kpav batatavada	PKUPPPPP
kpav cream	OLVPOPPP
kpav pav	PHXPPPPP
kpeach cream	PTPPMPPP
kpeach juice	PNUPMPPP
kpeach sparklingwater	PLPPUPPP
kpeanut hogroasted	VOOPMPPP
kpecan icedcoffee	PKPPUPPP
kpelau chickenrice	ONVPMPPP
kpenguin tea	LUPPOPPP
kpepero peperoalmond	PPTPLPPP
kpepper rice	PLUPPPPP
kpho brisketrice	POUPLPPP
kpho noodle	ROLQSPPP
kpho pho	TONPPPPP
kpie banana	PKVPOPPP
kpie carrot	PULPOPPP
kpie pastry	POLPUPPP
kpie pea	PUKPPPPP
kpimm lemonade	PMPPTPPP
kpita salad	PPVPJPPP
kpizza chicken	POUPLPPP
kpizza garlicdip	PVKPOPPP
kpizza margherita	PJTPRPPP
kpizza mushroom	PLUPPPPP
kpizza olive	PMTPPPPP
kpizza pita	PKVPOPPP
kplate rice	PLUPPPPP
kploughman pickledonion	PJVPPPPP
kpoha tea	PSPPMPPP
kpok fishballmeepokdry	PPTPLPPP
kpoke brownrice	PKUPPPPP
kpoke rice	NJURPPPP
kpoke seaweedsalad	PNRPPPPP
kpork pineapple	OKTPRPPP
kpot porkkimchi	PPUPKPPP
kpot sesame	PULPPPPP
kpotato bean	PVKPPPPP
kpotato chicken	PSKPRPPP
kpotato gravy	PLOPUPPP
kpotato onion	PJPPVPPP
kpotato tuna	PTMPPPPP
kpotato tunamayonnaise	PVMPNPPP
kpoutine fry	PLVPNPPP
kpowder water	OTNPOPPP
kppang egg	PKUPPPPP
kprosciutto melon	OUNPNPPP
kprotein cafelatte	PKSPRPPP
kpudding coconutmilk	PKVPPPPP
kpudding mango	P[FPPPPP
kpudding soymilk	PLTPPPPP
kpupusa bean	PMUPOPPP
kquesadilla flourtortilla	PNRPPPPP
kquesadilla guacamole	PSNPPPPP
kquesadilla salsa	PWJPOPPP
kramen broth	QOKQTPPP
kramen chashu	OKVPPPPP
kramen egg	NSNPPPPP
kramen noodle	NOVPLPPP
kramen nori	PMVPMPPP
kramyeon egg	PVJPPPPP
kratatouille zucchini	PPTPLPPP
kreuben cornedbeef	PLUPPPPP
krib rice	PLPPUPPP
krice brownrice	PIWPPPPP
krice cake	OMPPSPPP
krice drumstick	ONVPMPPP
krice eggmayonnaise	PPUPKPPP
krice eggplant	PKUPPPPP
krice friedfish	PUKPPPPP
krice ginger	PVKPOPPP
krice jerkchickenwithriceandpea	PJPPVPPP
krice kimchi	PTMPPPPP
krice longbean	PLSPQPPP
krice milk	PKPPUPPP
krice pork	PVKPOPPP
krice raisin	PLOPUPPP
krice rice	QHVORPPP
krice riceandgreen	PTPPLPPP
krice riceomelette	PVPPJPPP
krice salad	PLPPTPPP
krice shrimp	OKVPOPPP
krice soup	MNPPUPPP
krice vegetable	PLSPRPPP
krice whey	PULPNPPP
krisotto mushroom	PIXPPPPP
krojak shrimp	OPSPNPPP
krojak youtiao	PLVPNPPP
kroll avocado	PNSPNPPP
kroll barbecuesauce	PMTPPPPP
kroll brownrice	PKUPPPPP
kroll butter	MTOSNPPP
kroll cabbage	PJOPWPPP
kroll cream	PPLPTPPP
kroll eggrollkolkatastyle	UPPPKPPP
kroll hotdogbun	PMNPUPPP
kroll paratha	MMWPPPPP
kroll peanut	NUMPPPPP
kroll peanutsauce	TQMPNPPP
kroll teriyakichicken	PKUPPPPP
krooibo tea	PMPPTPPP
kroot beer	ONPPTPPP
kryvita cottagecheese	OVLPPPPP
ksalad arugula	OMUPPPPP
ksalad avocado	PMRPRPPP
ksalad bread	PTLQNPPP
ksalad caesarsaladwithchicken	PPTPLPPP
ksalad cheese	PPJQUPPP
ksalad cherrytomato	PKUPQPPP
ksalad chicken	RLSPPPPP
ksalad chickencaesar	PPLPUPPP
ksalad crabmeat	PPKPUPPP
ksalad cracker	PVJPPPPP
ksalad croissant	OMMPWPPP
ksalad crouton	OGWTOPPP
ksalad egg	PKSPRPPP
ksalad feta	PJZPNPPP
ksalad halloumi	NNUOOPPP
ksalad olive	PMOUOPPP
ksalad oliveoil	PGYPQPPP
ksalad pita	OVLSLPPP
ksalad quinoa	PLVPOPPP
ksalad ranch	OOTPOPPP
ksalad rice	PSKSPPPP
ksalad romaine	OLUPOPPP
ksalad saladchicken	PUPPKPPP
ksalad salmon	PIWPPPPP
ksalad tuna	PLTPPPPP
ksalmon creamcheese	PJPPVPPP
ksalmon dill	PNNPTPPP
ksalmon egg	PRNPPPPP
ksalmon potato	PVOPLPPP
ksalmon rice	PVOPLPPP
ksalmon salmonandvegetable	PVPPJPPP
ksamgyeopsal lettuce	PULPOPPP
ksandwich biscuit	NOOPUPPP
ksandwich bread	PMOPUPPP
ksandwich butter	PKUPPPPP
ksandwich crisp	SSOPLPPP
ksandwich edam	PJVPPPPP
ksandwich egg	PMSPPPPP
ksandwich ham	OIXPPPPP
ksandwich ketchup	PJVPPPPP
ksandwich multigrainbread	PNTPOPPP
ksandwich mustard	RJTPPPPP
ksandwich peach	PSMPPPPP
ksandwich turkey	NOUPOPPP
ksandwich water	PTLPPPPP
ksandwich wholemeal	PPTPMPPP
ksangria baconeggandcheese	WNNPMPPP
ksardine toast	OOMPTPPP
ksauce chicken	OLOPVPPP
ksausage potato	PPNPSPPP
kscallop chickensalt	PJWPPPPP
kscallop pea	OVNPNPPP
kscone jam	PVMPMPPP
kset rice	PGZPOPPP
kset toast	NLVPPPPP
kshabu pork	PLTPOPPP
kshake chocolate	ONTPOPPP
kshake gulamelaka	PMSPPPPP
kshake milk	PLTPOPPP
kshake nonfatmilk	PLTPQPPP
kshake water	PLWPMPPP
kshake whey	PKVPOPPP
kshandy lager	OOUPLPPP
kshandy lemonade	OOTPOPPP
kshaobing shaobingwithegg	PTNPNPPP
kshaomai stickyrice	UKQPOPPP
kshrimp cocktail	PULPPPPP
ksilverside whitesauce	PVNPLPPP
kskewer tzatziki	OVLPPPPP
kskin cheese	PNNPTPPP
kslice baconeggandcheese	PPUPKPPP
kslider beef	POUPLPPP
ksmoothy almondbutter	PLTPQPPP
ksmoothy avocado	PMTPPPPP
ksmoothy banana	QIZPMPPP
ksmoothy berryyogurt	POUPLPPP
ksmoothy boiledegg	PUKPPPPP
ksmoothy date	ONTPPPPP
ksmoothy frozenberry	POQPPPPP
ksmoothy honey	PJVPPPPP
ksmoothy oat	PMVPMPPP
ksmoothy oatmilk	PJUPQPPP
ksmoothy peanutbutter	PMRPQPPP
ksmoothy spinach	SLSPNPPP
ksmoothy strawberry	PMSPPPPP
ksmoothy toast	PVMPMPPP
ksmoothy yogurt	PLTPPPPP
ksmore grahamcracker	PNTPOPPP
ksoba shrimptempura	PTLPPPPP
ksoda sweet	OPTPNPPP
ksorbet lemon	PKUPPPPP
ksotteok skewer	SPPPMPPP
ksoup bowl	JPPPPQVP
ksoup bread	NSQOOPPP
ksoup broth	MOTSMPPP
ksoup brownrice	PVJPPPPP
ksoup carrot	OJWPPPPP
ksoup egg	QLWPMPPP
ksoup fishcake	PLTPPPPP
ksoup meatball	PPLPUPPP
ksoup meesua	PULPOPPP
ksoup noodle	MLUQPPPP
ksoup rice	OXIPPPPP
ksoup roll	NWNPNPPP
ksoup tomato	NLTPQPPP
ksoup tongsui	UMOPOPPP
kspider icecream	PLUPOPPP
kspritzer whitewine	PMUPNPPP
kspritzer whitewineandsoda	PPTPLPPP
ksquare princestreetpizza	UPOPMPPP
ksteak asparagus	PSNPPPPP
kstew mash	NVMPOPPP
kstew potato	PMUPNPPP
kstirfry beef	PLVPOPPP
kstirfry broccoli	PKUPPPPP
kstirfry oil	PMSPPPPP
kstirfry rice	OXKPOPPP
kstirfry shrimpnoodle	POVPKPPP
kstirfry vegetable	PNLPVPPP
kstrawberry lemon	PMOPTPPP
ksub oilandvinegar	PNSPOPPP
ksukiyaki rice	OSNPPPPP
ksupper haddockandchip	PMUPNPPP
ksupper saltandvinegar	PMVPNPPP
ksyrup bacon	PWNPLPPP
ktabbouleh bulgur	PLUPOPPP
ktabbouleh parsley	NOTPPPPP
ktaco beef	PPHPXPPP
ktaco cheese	PKWPNPPP
ktaco corntortilla	PKTPQPPP
ktaco egg	PMSPPPPP
ktaco fish	OLUPOPPP
ktaco salsa	POTPMPPP
ktagine couscous	OUMPOPPP
ktaiyaki custard	NOWPLPPP
ktam papaya	PPMPTPPP
ktamagoyaki egg	PMSPPPPP
ktanghulu hawthorn	PLTPPPPP
ktea egg	SLMPSPPP
ktea fingersandwich	POTPNPPP
ktea grassjelly	PSSPKPPP
ktea milk	NXLQNPPP
ktea scone	OMUPOPPP
ktea sugar	OPMPUPPP
kteishoku misosoup	PKUPPPPP
kthai ricenoodle	PKTPQPPP
kthali chaa	PTLPPPPP
kthali chapati	PMSPPPPP
kthali dalbhaat	PMUPNPPP
kthali papad	PIWPPPPP
kthali roti	PJVPPPPP
kthali rotli	PIWPPPPP
ktinda moongdal	PTOPMPPP
ktiramisu ladyfinger	PLTPPPPP
ktiramisu mascarpone	ONTPOPPP
ktkg rawegg	PJVPPPPP
ktoast berry	OSNPPPPP
ktoast butter	QUOPMPPP
ktoast peanutbutter	PTNPNPPP
ktoast poachedegg	PVKPOPPP
ktoast powderedsugar	OVKPPPPP
ktoast sourdough	PJVPPPPP
ktoasty cheddar	PMTPPPPP
ktoasty ham	PKWPOPPP
ktoddy honeylemon	PPUPLPPP
ktofu rice	PUMPOPPP
ktomato egg	PLPPTPPP
ktomato mozzarella	PTKPQPPP
ktonic lime	PJVPPPPP
ktorta milanesa	MLVPPPPP
ktortellini tomatosauce	POKPVPPP
ktortilla egg	PTOPNPPP
ktrifle jelly	PPTPLPPP
ktteokbokki fishcake	PLTPPPPP
ktteokbokki ricecake	PJSPSPPP
ktuan youtiao	OMWPMPPP
ktuna lightmayonnaise	PTNPNPPP
ktuna mayonnaise	OXLPMPPP
kturkey provolone	PLPPSPPP
kturkey stuffing	PTMPOPPP
kupma pea	PJVPPPPP
kuttapam sambar	PSOPMPPP
kvada sweet	OXKPNPPP
kvegetable carrot	POMPUPPP
kvegetable frittata	PNPPRPPP
kvegetable gravy	OKOPVPPP
kvegetable rice	PLPPTPPP
kvegetable soysauce	PMPPTPPP
kwaffle peanutbutter	PWNPLPPP
kwaffle strawberry	PWJPPPPP
kwaffle syrup	OVKPPPPP
kwasabi pea	PIPPWPPP
kwater cracker	PLPPTPPP
kweetabix skyr	PJVPPPPP
kwhite egg	PXIPPPPP
kwhite spinach	PTLPPPPP
kwine cheese	PTNPNPPP
kwing celery	PTMPPPPP
kwing wingandchip	PVPPJPPP
kwingstop lemonpepper	PNUPMPPP
kwrap avocado	PKVPPPPP
kwrap bacon	LOPVOPPP
kwrap duckpancake	POUPLPPP
kwrap hummus	PJXPOPPP
kwrap lettuce	NMVPPPPP
kwrap tortilla	PMQPRPPP
kyakitori negima	PNUPNPPP
kyogurt banana	RTKPNPPP
kyogurt granola	MSORNPPP
kyogurt honey	OUNPOPPP
kyogurt mango	PKTPRPPP
kyogurt muesli	NTPPOPPP
kyopro passionfruit	PUNPMPPP
kytf ytfdry	PPUPKPPP
kzenzai mochi	PKUPPPPP
kzhajiangmian sauce	PPKPUPPP
kzi riceball	PMSPPPPP
kzosui egg	PLUPPPPP
k\u4e24\u9938\u996d \u5495\u565c\u8089	PNUPMPPP
k\u6392\u9aa8\u4fbf\u5f53 rice	PKUPPPPP
k\u9ec4\u7116\u9e21\u7c73\u996d rice	PNUPNPPP
lalcohol baconeggandcheese	WNNPMPPP
lalcohol bitter	PPTPMPPP
lalcohol champagne	OMVPMPPP
lalcohol cheese	PVLPNPPP
lalcohol chocolate	SOSPKPPP
lalcohol coffee	PLTPPPPP
lalcohol crisp	KWPPOPPP
lalcohol date	WNLPOPPP
lalcohol dietcoke	PNPPSPPP
lalcohol gin	PNTPOPPP
lalcohol grapefruit	OL\\PIPPP
lalcohol honeylemon	PPUPLPPP
lalcohol juice	PPJPWPPP
lalcohol lager	OMTPPPPP
lalcohol lemon	PNTPNPPP
lalcohol lemonade	OLTPRPPP
lalcohol lime	PLTPPPPP
lalcohol olive	OVMPOPPP
lalcohol peach	OLUPOPPP
lalcohol porkscratching	PULPOPPP
lalcohol romaine	SPPPMPPP
lalcohol soda	PMRPRPPP
lalcohol sugar	PMXPKPPP
lalcohol tequila	POTPMPPP
lalcohol vodka	PLWPNPPP
lalcohol water	POMPUPPP
lalcohol whiskey	PMWPLPPP
lalcohol whitewineandsoda	PPTPLPPP
lbean broccoli	ORLPSPPP
lbean egg	PUNPNPPP
lbean onion	PUHPSPPP
lbean pepper	PLUPPPPP
lbean rice	PXLPLPPP
lbean snappot	VLPPNPPP
lbean sourcream	PNWPKPPP
lbean sweetpotatooatmeal	PUPPKPPP
lbean tahini	PVKPPPPP
lbean toast	PVNPLPPP
lbean tuna	PTLPPPPP
lbread apricot	PTLPPPPP
lbread avocado	PYIPNPPP
lbread banana	OTNPOPPP
lbread batter	WPMPMPPP
lbread breadbutter	PTPPLPPP
lbread butter	OYNQJPPP
lbread cabbage	PHRPVPPP
lbread chicken	QQOPPPPP
lbread chickenmayonnaise	POVPLPPP
lbread chole	PVMPNPPP
lbread chutney	OUMPOPPP
lbread cream	OLVPOPPP
lbread creamcheese	RUMPLPPP
lbread crisp	LUPPPPPP
lbread curd	PWKPNPPP
lbread dahi	OVLPNPPP
lbread dal	MXMPNPPP
lbread egg	PVPPLPPP
lbread eggroasted	PUNPMPPP
lbread hotdogbun	PMNPUPPP
lbread jam	MSOPQPPP
lbread oliveoil	PWLPNPPP
lbread orange	XMMPOPPP
lbread peanutbutter	PYMPKPPP
lbread pesto	POVPKPPP
lbread raisin	PMLPWPPP
lbread ricotta	PWLPNPPP
lbread rotibakarkaya	POTPMPPP
lbread sabzi	OUMPOPPP
lbread soymilk	PVMPMPPP
lbread tofu	PSJPRPPP
lbread tomato	NUTPJPPP
lbread wholemeal	PLVPOPPP
lbread yogurt	PSOPNPPP
lcafe 2%milk	PNWPKPPP
lcafe almondmilk	PKXPMPPP
lcafe apple	RTLPNPPP
lcafe bagel	PTOPLPPP
lcafe banana	PYNPJPPP
lcafe bean	SOIOVPPP
lcafe biscotti	MUPPNPPP
lcafe cheese	RPSPLPPP
lcafe coconutmilk	PKWPOPPP
lcafe coffee	RLSOPPPP
lcafe condensedmilk	OMVPPPPP
lcafe cream	MVJTOPPP
lcafe croissant	SVLPKPPP
lcafe decaf	NNOOWOOP
lcafe egg	SNLPSPPP
lcafe espresso	PJWPOPPP
lcafe fairlife	PLVPOPPP
lcafe ginger	TMPPNPPP
lcafe grassjelly	PTQPKPPP
lcafe halfandhalf	OXMPLPPP
lcafe hazelnut	POXPJPPP
lcafe honey	PWJQNPPP
lcafe icedtea	PKVPPPPP
lcafe latte	OLNPXPPP
lcafe marshmallow	MVKSOPPP
lcafe milktea	PKTPQPPP
lcafe nondairymilk	PMNPTPPP
lcafe oat	OJRPUPPP
lcafe oatflatwhite	PMTPPPPP
lcafe pear	NUNPPPPP
lcafe soy	PH[PMPPP
lcafe sugar	MRLRTPPP
lcafe tea	VMLORPPP
lcafe wholemilk	OLWPPPPP
lcafe \u73cd\u73e0	PTMPOPPP
lcereal almond	PKPPUPPP
lcereal almondmilk	PVLPOPPP
lcereal biscuit	VNMPOPPP
lcereal brownsugar	PQKPVPPP
lcereal chia	PPQPOPPP
lcereal cinnamon	PVMPNPPP
lcereal egg	PKVPPPPP
lcereal greekyogurt	PWLPNPPP
lcereal honey	MTMQRPPP
lcereal kimchi	PVLPNPPP
lcereal maple	PIYPNPPP
lcereal milk	OWPPKPPP
lcereal nonfatmilk	PWKPPPPP
lcereal oat	PHVPRPPP
lcereal oatmilk	PXJPNPPP
lcereal raspberry	MXNPNPPP
lcereal skyr	PJVPPPPP
lcereal soy	PUKPPPPP
lcereal vegetable	PMTPOPPP
lcereal walnut	PULPOPPP
lcereal water	PMUPOPPP
lcereal whey	PTNPNPPP
lcereal yogurtraisin	PPUPLPPP
lcheese cottagecheese	PMOPTPPP
lcheese cracker	PWNPKPPP
lcheese cucumber	PWLPNPPP
lcheese olive	PUNPMPPP
lcheese peach	PUMPNPPP
lcheese pineapple	PTNPNPPP
lcheese roastedvegetable	PKPPUPPP
lcheese salad	PJPPVPPP
lcheese tomato	PULPOPPP
lcured apple	PTPPLPPP
lcured avocado	PJPPWPPP
lcured egg	PYIPOPPP
lcured lettuce	PNNPUPPP
lcured melon	OUNPNPPP
lcured pepper	PUNPMPPP
lcured pineapple	PPMPSPPP
lcured potato	PPNPSPPP
ldish 1meat2vegetable	PNWPLPPP
ldish 2vegetable1meat	PLYPLPPP
ldish amtibhaat	PUPPLPPP
ldish anchovy	NNQTOPPP
ldish apple	UQLPNPPP
ldish arugula	PVKPOPPP
ldish ayam	PNMPVPPP
ldish baguette	PPLPTPPP
ldish bananaleaf	XMLPOPPP
ldish bean	NJVPRPPP
ldish beancurry	PMSPPPPP
ldish beef	OMNPVPPP
ldish beehoonkuehdry	PPTPLPPP
ldish berry	UOLPPPPP
ldish bhaji	PJRPTPPP
ldish boiledegg	PNSPPPPP
ldish bowl	TPNOPNRO
ldish broccoli	PORPOPPP
ldish brownrice	PMTPPPPP
ldish burrito	PNMPUPPP
ldish butter	MURPLPPP
ldish butterchickenrice	PVPPKPPP
ldish cabbage	NIXPRPPP
ldish caesarsaladwithchicken	PPTPLPPP
ldish carnita	PNUPNPPP
ldish cashew	PMVPMPPP
ldish casserole	MMTPSPPP
ldish cauliflower	OMWPMPPP
ldish chaa	PTLPPPPP
ldish chaipoh	PJUPQPPP
ldish charsiu	POUPMPPP
ldish chawal	NUNPNPPP
ldish chawanmushi	PUKPPPPP
ldish cheese	NOPQSPPP
ldish chicken	PITPTPPP
ldish chickencaesar	PPLPUPPP
ldish chickengyro	PPVPJPPP
ldish chickenoverrice	PMJPYPPP
ldish chickenrice	PTUPHPPP
ldish chickpea	OJYPNPPP
ldish chili	PMRPQPPP
ldish chinesesausage	PLTPPPPP
ldish chole	PLTPPPPP
ldish cilantro	MLUTMPPP
ldish clementine	WJOPPPPP
ldish coconutchutney	PTNPNPPP
ldish coconutwater	PTLPPPPP
ldish cod	POLPVPPP
ldish coleslaw	PTMPPPPP
ldish corn	ORQPNPPP
ldish corntortilla	PKTPQPPP
ldish courgetti	PTMPPPPP
ldish crabmeat	PPLPTPPP
ldish cracker	PMTPOPPP
ldish creamcheese	PLUPOPPP
ldish croissant	OKRPTPPP
ldish cucumber	MPUPNPPP
ldish dahi	NVMPOPPP
ldish daikon	PLVPNPPP
ldish dal	RIVPOPPP
ldish dalandrice	PTPPMPPP
ldish dalbhaat	PTSPIPPP
ldish danmuji	NSQPOPPP
ldish dietcoke	PKUPPPPP
ldish dinnerroll	PTLPPPPP
ldish drypot	POMPUPPP
ldish duckpancake	POUPLPPP
ldish dumpling	MSJSRPPP
ldish egg	NGZRQPPP
ldish eggfriedrice	PWNPKPPP
ldish eggmayonnaise	PPUPKPPP
ldish eggplant	NMTPQPPP
ldish eggrice	PNWPKPPP
ldish fafdajalebi	PTPPLPPP
ldish feta	OKVPQPPP
ldish fingersandwich	POTPNPPP
ldish fishandchip	OMPPTPPP
ldish fishcake	NPUPMPPP
ldish flourtortilla	PLTPPPPP
ldish friedfish	PTKRPPPP
ldish fry	OOVPLPPP
ldish gammoneggandchip	PWPPIPPP
ldish garlicbread	SVLPMPPP
ldish garlicdip	PVKPNPPP
ldish ginger	PWKPOPPP
ldish glassnoodle	PHZPOPPP
ldish gochujang	PLUPOPPP
ldish gravy	SNOPQPPP
ldish green	ONTPPPPP
ldish haddockandchip	PMUPNPPP
ldish harissa	ONWPMPPP
ldish hashbrown	PLUPPPPP
ldish herb	OMVPNPPP
ldish hoisin	PLUPPPPP
ldish icecream	PNMPUPPP
ldish italiandressing	POUPMPPP
ldish jacketpotato	PMPPTPPP
ldish jacketpotatowithbeanandcheese	PVPPKPPP
ldish jasminerice	PXIPOPPP
ldish jeerarice	PXJPNPPP
ldish lamb	ONXPLPPP
ldish lapcheong	PMSPPPPP
ldish lentil	PIZPMPPP
ldish limauiced	PSMPPPPP
ldish longbean	PLSPQPPP
ldish luncheonmeat	PVKPOPPP
ldish margherita	PJTPSPPP
ldish mash	NSRPMPPP
ldish mattha	PTLPPPPP
ldish meatball	PLTPPPPP
ldish mince	SOPNQPPP
ldish minceandpotato	PUPPKPPP
ldish moongdal	PLSPQPPP
ldish mozzarella	OMSPQPPP
ldish mushroom	OE\\ROPPP
ldish mushroomtoast	PSSPIPPP
ldish mutton	PNUPNPPP
ldish naan	PUMPOPPP
ldish nasibiryanichicken	PPUPKPPP
ldish nasilemakwithchicken	POKPVPPP
ldish onion	OMXQJPPP
ldish oniongravy	PLVPNPPP
ldish parmesan	NZNOKPPP
ldish parsley	NOTPPPPP
ldish passata	PLTPPPPP
ldish pav	OKWPPPPP
ldish peanut	PPSOOPPP
ldish peanutsauce	TRLPNPPP
ldish pepper	OMYPMPPP
ldish pepperandonion	PMUPNPPP
ldish pomegranate	PSOPNPPP
ldish pork	NN[PJPPP
ldish porkchoprice	PSRPKPPP
ldish porkkimchi	PPUPKPPP
ldish porkmince	PLUPPPPP
ldish potato	MH^QLPPP
ldish potatobhaji	PLTPPPPP
ldish princestreetpizza	UPOPMPPP
ldish prosciutto	PKWPNPPP
ldish puri	PMSPPPPP
ldish raita	NWKQOPPP
ldish ramen	QLMPUPPP
ldish rasam	PLVPNPPP
ldish readymeal	UNPPMPPP
ldish redrice	PSMPPPPP
ldish rendang	PNVPLPPP
ldish ricebowl	SLKPVPPP
ldish ricecake	PIXPPPPP
ldish ricenoodle	PMPPSPPP
ldish riceomelette	PVPPJPPP
ldish ricotta	PJZPMPPP
ldish roastedduckcharsiurice	PWPPIPPP
ldish roll	XKNOPPPP
ldish roti	QPQPOPPP
ldish saffron	QSLPPPPP
ldish sagu	PWNPLPPP
ldish salad	QWJOPPPP
ldish salmon	ONXPLPPP
ldish salmonandvegetable	PVPPJPPP
ldish salsa	POQPPPPP
ldish saltandvinegar	PMVPNPPP
ldish sambar	OXMPMPPP
ldish sausage	MOWONPPP
ldish scrambledeggrice	PVPPJPPP
ldish sesame	PULPOPPP
ldish sesameoil	PJVPPPPP
ldish shrimp	OIYPPPPP
ldish shrimpcracker	PVMPNPPP
ldish shrimpnoodle	POVPKPPP
ldish skewer	VPPPJPPP
ldish soba	PIXPOPPP
ldish soup	OMPPTPPP
ldish sourcream	OQNTOPPP
ldish sourdough	PSNPOPPP
ldish soy	PVMPMPPP
ldish soymilk	PYGPPPPP
ldish spam	SLSOOPPP
ldish spice	WOLPOPPP
ldish spinach	NJYPPPPP
ldish steamedegg	PJVPPPPP
ldish stirfry	VNNPOPPP
ldish stuffing	UOQPLPPP
ldish sugar	PRHPUPPP
ldish sweet	QTQPMPPP
ldish sweetpotato	PIVPQPPP
ldish tahini	PKWPNPPP
ldish tea	RQRPKPPP
ldish telur	POTPMPPP
ldish toast	OMYPKPPP
ldish tofu	OLWPNPPP
ldish tomyam	PLVPNPPP
ldish tuna	OJTOTPPP
ldish tunamayonnaise	PJXPNPPP
ldish ume	OMTPOPPP
ldish vegetable	RH[PKPPP
ldish vegetablecurrywithrice	PLOPUPPP
ldish vermicelli	POVPLPPP
ldish vinaigrette	OOOQRPPP
ldish vinegar	MQWPKPPP
ldish wedgewithsourcreamandsweetchili	OYOPJOPP
ldish whiterice	PULPOPPP
ldish whitesauce	PLUQNPPP
ldish wingandchip	PVPPJPPP
ldish wontonmeedry	PPTPLPPP
ldish yogurt	PSSPJPPP
ldish youtiao	OK[PKPPP
ldish ytfdry	PPUPKPPP
ldish zichar	UMOPNPPP
ldish \u5495\u565c\u8089	PNUPMPPP
ldrink apple	PIUPSPPP
ldrink carrot	NLVPPPPP
ldrink coconut	PNVPLPPP
ldrink cracker	PLPPTPPP
ldrink cucumber	PKWPNPPP
ldrink egg	SLOMUPPP
ldrink ginger	PLTPPPPP
ldrink gingerale	PMSPPPPP
ldrink lime	PSMPQPPP
ldrink orange	OIZPOPPP
ldrink pineapple	PPTPMPPP
ldrink pomegranate	NMUPPPPP
ldrink raspberry	PLOPUPPP
ldrink romaine	UNOPNPPP
ldrink salt	PPJPVPPP
ldrink strawberry	PLMPWPPP
ldrink sugar	RJVPMPPP
ldrink sweet	PPUPLPPP
ldrink watermelon	PNVPKPPP
legg avocado	OULPPPPP
legg baconeggandcheese	PPUPKPPP
legg cauliflowerrice	PMPPSPPP
legg cheese	QPIPVPPP
legg egg	QC]POPPP
legg feta	PXLPMPPP
legg halloumi	NWMPOPPP
legg ham	OTLROPPP
legg hollandaise	LLXOPPPP
legg italiandressing	PPLPTPPP
legg lightmayonnaise	PPMPSPPP
legg milk	PLVPNPPP
legg mushroom	PTLPPPPP
legg pav	PUKPPPPP
legg poachedegg	PJVPPPPP
legg porkcongee	PLOPUPPP
legg salmon	PJUPQPPP
legg sourdough	OYMPLPPP
legg spinach	PSKPSPPP
legg toast	NVMPOPPP
legg water	PLTPPPPP
lfat marmite	PTPPLPPP
lfat pav	PKTPQPPP
lfat tahini	PMOPTPPP
lfish asparagus	PSNPOPPP
lfish avocado	PMPPTPPP
lfish brownrice	PYJPNPPP
lfish chip	PWNPKPPP
lfish dill	PNNPTPPP
lfish egg	PULPOPPP
lfish garlicbutter	POUPLPPP
lfish greeksalad	PTPPLPPP
lfish lemon	ORIPVPPP
lfish lightmayonnaise	PTNPNPPP
lfish mayonnaise	PRMPSPPP
lfish papadum	PJVPPPPP
lfish pea	OVNPMPPP
lfish potato	QVMPLPPP
lfish rice	QVNOLPPP
lfish salad	PJTPRPPP
lfish shrimp	PJXPMPPP
lfish soba	PUMPNPPP
lfruit almondbutter	PVMPMPPP
lfruit apple	POUPNPPP
lfruit banana	NQNPSPPP
lfruit cheddar	PWLPMPPP
lfruit cheese	QUNPLPPP
lfruit chia	PUKPPPPP
lfruit cinnamon	ONOPTPPP
lfruit coffee	PVOPKPPP
lfruit cream	SRMPNPPP
lfruit custard	PRLPRPPP
lfruit durian	PMOPTPPP
lfruit fruit	VNNPNPPP
lfruit ginger	PJOPWPPP
lfruit green	PSSPJPPP
lfruit greentea	PJPPVPPP
lfruit guava	NLSPSPPP
lfruit honey	PXLPLPPP
lfruit icecream	PVLPOPPP
lfruit jam	SHPMXPPP
lfruit juice	PKSOSPPP
lfruit kiwi	OWMPLPPP
lfruit latte	OWOPKPPP
lfruit lime	OLMPXPPP
lfruit mango	PJPPVPPP
lfruit oat	PUKPPPPP
lfruit oatmeal	TLNPRPPP
lfruit papaya	PTPPLPPP
lfruit peanutbutter	OYHPQPPP
lfruit prosciutto	PVLPOPPP
lfruit raspberry	TLPPPPPP
lfruit salsa	PJPPVPPP
lfruit sambar	PMPPTPPP
lfruit sugar	OSORNPPP
lfruit sweet	ZLLPOPOP
lfruit tajin	OVNPMPPP
lfruit tea	PKPPVPPP
lfruit yogurt	NYJPOPPP
lgrain bowl	LPPPPPUO
lgrain chicken	QTLPOPPP
lgrain chickpea	PUKPPPPP
lgrain cream	PNNPTPPP
lgrain edamame	PTOPMPPP
lgrain egg	PTOPNPPP
lgrain fage	PLTPPPPP
lgrain granola	PLUPPPPP
lgrain lettuce	NTPPOPPP
lgrain milk	PMNPUPPP
lgrain mushroomsauce	PJPPVPPP
lgrain passata	PSNPPPPP
lgrain pesto	SUJPNPPP
lgrain porknoodle	PPTPLPPP
lgrain raisin	PLOPUPPP
lgrain rao	PVMPMPPP
lgrain rice	PMRSNPPP
lgrain riceandgreen	PTPPLPPP
lgrain salad	PJPPVPPP
lgrain shrimp	QTNPMPPP
lgrain soup	OLPPUPPP
lgrain tomato	PUMPNPPP
lgrain tuna	PWJPOPPP
lgrain whey	PULPNPPP
lmeat apple	PLLPXPPP
lmeat applesauce	PTMPOPPP
lmeat bacon	PKOPVPPP
lmeat basil	PIWPPPPP
lmeat cabbage	PVOPLPPP
lmeat carrot	PVOPKPPP
lmeat celery	PTMPPPPP
lmeat chip	PWOPKPPP
lmeat congeeheiya	VOMPNPPP
lmeat demiglace	PKUPPPPP
lmeat drumstick	PMNPVPPP
lmeat edamame	PWMPMPPP
lmeat egg	PUKPPPPP
lmeat garlicbutter	PIWPPPPP
lmeat jumeokbap	PTPPLPPP
lmeat lettuce	PTOPNPPP
lmeat mushroomsauce	PVNPMPPP
lmeat negima	PNUPNPPP
lmeat noodle	PNNPUPPP
lmeat pea	OWNPLPPP
lmeat pear	PNUPNPPP
lmeat pepper	PKNPWPPP
lmeat pesto	PLNPUPPP
lmeat polenta	NSOPPPPP
lmeat potato	QVHNSPPP
lmeat provolone	PLPPSPPP
lmeat rice	NSISTPPP
lmeat roti	PWPPIPPP
lmeat salad	PXMPKPPP
lmeat saladchicken	PUPPKPPP
lmeat sauce	PKPSRPPP
lmeat spicyrice	PWLPNPPP
lmeat stuffing	PTLPPPPP
lmeat tabouli	PUOPMPPP
lmeat tomato	PIQPVPPP
lmeat vegetable	POLPWPPP
lmeat whitesauce	PVNPLPPP
lmilk banana	PWNPLPPP
lmilk cooky	VPOMNPPP
lmilk sugar	OUMQNPPP
lnut almond	PIQPVPPP
lnut banana	POLPUPPP
lnut chocolate	PLMPWPPP
lnut dryroasted	PLUPPPPP
lnut greentea	OWPPJPPP
lnut hogroasted	VOOPMPPP
lnut icedcoffee	PKPPUPPP
lnut milk	PMNPVPPP
lnut peanutbutter	PLOPUPPP
lnut raisin	PMVPMPPP
lnut rice	PKOPVPPP
lnut stirfry	PMPPTPPP
lnut strawberry	PUNPMPPP
lnut toast	MOOPUPPP
lpotato bean	PYLPKPPP
lpotato cheese	PKPPUPPP
lpotato chicken	PSKPRPPP
lpotato chickensalt	PJWPPPPP
lpotato chili	PTLPPPPP
lpotato egg	PPOPQPPP
lpotato green	PTPPMPPP
lpotato greenbean	PSNPNPPP
lpotato potato	ONUPOPPP
lpotato tunamayonnaise	PUNPNPPP
lpowder nonfatmilk	PUKPPPPP
lpowder oatmilk	PVKPOPPP
lpowder water	NWMPOPPP
lsandwich americancheese	PLRPRPPP
lsandwich apple	PXHPPPPP
lsandwich arugula	PKUPPPPP
lsandwich avocado	RD\\PNPPP
lsandwich bacon	MNUULPPP
lsandwich baguette	PLVPMPPP
lsandwich barbecuesauce	PMTPPPPP
lsandwich batatavada	PJVPPPPP
lsandwich batteredcod	PNSPPPPP
lsandwich biscuit	MKUPSPPP
lsandwich bluecheese	PMTPPPPP
lsandwich bread	QLQPRPPP
lsandwich bun	OJTPTPPP
lsandwich burgerwithcheese	POVPKPPP
lsandwich burgerwiththelot	POLPVPPP
lsandwich butter	PJYPNPPP
lsandwich cabbage	PMTPOPPP
lsandwich carrot	PPLPTPPP
lsandwich cheddar	PIXPOPPP
lsandwich cheese	NKSSRPPP
lsandwich chicken	QJXPMPPP
lsandwich choppedcheeseonasub	PPSPMPPP
lsandwich cornedbeef	PKUPPPPP
lsandwich crisp	RUPPKPOP
lsandwich croissant	KNUPRPPP
lsandwich edam	PJVPPPPP
lsandwich egg	MF\\ORPPP
lsandwich eggrollkolkatastyle	UPPPKPPP
lsandwich feta	PVKPOPPP
lsandwich frankfurter	PLTPPPPP
lsandwich fry	P\\JOMPPP
lsandwich garlicsauce	PIWQOPPP
lsandwich green	RPKPTPPP
lsandwich ham	OF[PPPPP
lsandwich hummus	PKZPKPPP
lsandwich kimchi	PLTPPPPP
lsandwich lettuce	NK[PNPPP
lsandwich lettucewrap	PMTPPPPP
lsandwich multigrain	ONXPLPOP
lsandwich multigrainbread	PNTPOPPP
lsandwich mustard	PNTPOPPP
lsandwich oilandvinegar	PNSPOPPP
lsandwich onion	NIWUNPPP
lsandwich orange	OROPPPPP
lsandwich pate	OPRRMPPP
lsandwich patty	SMNPRPPP
lsandwich peach	PSMPPPPP
lsandwich peanutbutter	PMUPOPPP
lsandwich pita	OMSOQPPP
lsandwich porkroll	UPMPNPPP
lsandwich potato	LQMTRPPP
lsandwich rasherofbacon	OJVPQPPP
lsandwich roll	ONPPSPPP
lsandwich rye	PMUPNPPP
lsandwich sausage	OJQRSPPP
lsandwich shaobingwithegg	PTNPNPPP
lsandwich skippy	OLXOOOOO
lsandwich smallfry	PXLPNPOP
lsandwich sourdough	PGZPOPPP
lsandwich sub	OKTPRPPP
lsandwich sweetpotatofry	PVKPPPPP
lsandwich toast	PKTPRPPP
lsandwich tomato	RJUQNPPP
lsandwich tomatosoup	PVKPNPPP
lsandwich tortilla	PMQPRPPP
lsandwich tunameltonrye	PPVPKPPP
lsandwich turkey	NNWPNPPP
lsandwich tzatziki	PKWPOPPP
lsandwich water	PWJPOPPP
lsandwich whitebread	PLPPUPPP
lsandwich wholemeal	NOWPLPPP
lsauce caper	PVNPLPPP
lsauce carrot	PWNPKPPP
lsauce cucumber	NUQPLPPP
lsauce lemon	PULPOPPP
lsauce onion	PLOPUPPP
lsauce pea	PLOPUPPP
lsauce pepper	OWLPNPPP
lsauce pita	PZMPJPPP
lsauce whitesauce	PKOPWPPP
lshake almondbutter	PIVPQPPP
lshake avocado	PMTPPPPP
lshake banana	OLYPMPPP
lshake berryyogurt	POUPLPPP
lshake boiledegg	PUKPPPPP
lshake cafelatte	PKVPOPPP
lshake chocolate	OMTPPPPP
lshake cocoa	PMVPMPPP
lshake coconutwater	PKTPRPPP
lshake coffeemilk	PUPPKPPP
lshake date	OJWPPPPP
lshake frozenberry	POQPPPPP
lshake gulamelaka	PMSPPPPP
lshake honey	PJVPPPPP
lshake juice	VPMPLPPP
lshake milk	PJWPOPPP
lshake nonfatmilk	PKVPQPPP
lshake oat	PLWPMPPP
lshake oatmilk	PIUPRPPP
lshake peanutbutter	PJUPQPPP
lshake scoopofvanilla	PKUPPPPP
lshake soymilk	PJVPPPPP
lshake spinach	SLSPNPPP
lshake strawberry	PKXPMPPP
lshake toast	PVMPMPPP
lshake vanillaicecream	PJXPOPPP
lshake water	RIWPNPPP
lshake whey	PHWPQPPP
lshake whippedcream	PKUPPPPP
lshake wholemilk	PLTPPPPP
lshake yogurt	PLTPPPPP
lsnack avocado	PXJPNPPP
lsnack bry	NVNPNPPP
lsnack butter	PMRNTPPP
lsnack caramel	NLVPPPPP
lsnack cheese	QTQPKPPP
lsnack chicken	PNUPNPPP
lsnack chip	PMLPWPPP
lsnack chocolate	PULPOPPP
lsnack cottagecheese	OXKPOPPP
lsnack frenchoniondip	PUOPLPPP
lsnack greentea	OTOPNPPP
lsnack ham	PTKPQPPP
lsnack hummus	PULPPPPP
lsnack jagarikosalad	PPXPHPPP
lsnack jam	OVKPPPPP
lsnack nut	PMOPTPPP
lsnack peanut	PTNPNPPP
lsnack ricecake	PLOPUPPP
lsnack salsa	OWKPPPPP
lsnack sourcream	PHQPWPPP
lsnack sweetchili	PKOPVPPP
lsnack tuna	PVLPNPPP
lsoup apple	VLOPOPPP
lsoup avocado	PTLPPPPP
lsoup ayam	POLPVPPP
lsoup banmiansoup	PPUPKPPP
lsoup bean	OMWPNPPP
lsoup beef	ONXPKPPP
lsoup begedil	PUKPPPPP
lsoup bowl	LOOOOQVR
lsoup bread	OSPOPPPP
lsoup brisket	POSPNPPP
lsoup brisketrice	POUPLPPP
lsoup broccoli	OLUPPPPP
lsoup broth	PLPRRPPP
lsoup brownrice	PYIPNPPP
lsoup carrot	OJWPPPPP
lsoup chashu	OKVPPPPP
lsoup cherry	WNKPPPPP
lsoup chicken	NPYPIPPP
lsoup chickennoodle	PM[PHPPP
lsoup clam	PKVPPPPP
lsoup cracker	LRNTPPPP
lsoup eggnoodle	PHWPPPPP
lsoup fishball	PLVPNPPP
lsoup fishcake	PKWPNPPP
lsoup friedtofu	PRKPSPPP
lsoup geotjeori	PTMPPPPP
lsoup gravy	MPLSTPPP
lsoup jangjorim	PVJPPPPP
lsoup katsu	VPMPMPPP
lsoup kimchi	PVJPPPPP
lsoup meekia	PKTPQPPP
lsoup meesua	PULPOPPP
lsoup mochi	PLTPPPPP
lsoup nasiimpit	PKUPPPPP
lsoup noodle	SLPQPPPP
lsoup pasta	MPTPPPPP
lsoup pho	TONPPPPP
lsoup pork	OLXPMPPP
lsoup potato	PJ[PLPPP
lsoup radish	PKVPOPPP
lsoup ramen	ONUPNPPP
lsoup rice	L\`IQJPPP
lsoup ricenoodle	PJVPQPPP
lsoup roll	MXMPMPPP
lsoup seed	PPKPUPPP
lsoup shrimp	PLWPNPPP
lsoup somen	PKVPOPPP
lsoup soup	XNLRMPPP
lsoup sourcream	PWKPOPPP
lsoup spice	NOVPMPPP
lsoup spinach	PNSPOPPP
lsoup store	VKOPPPPP
lsoup taukwa	PTLPOPPP
lsoup tofu	ONZPJPPP
lsoup tomato	PLSPPPPP
lsoup tomatosoup	OKWPNPPP
lspice chicken	PNMPUPPP
lspice cilantro	OPLPUPPP
lspice rice	PLPPUPPP
lspice tea	OLPPVPPP
lsugar bacon	PWNPLPPP
lsugar butter	OMOQTPPP
lsugar cannedpeach	PTNPOPPP
lsugar toast	OLPPVPPP
lsugar yoajung	TOPPMPPP
lsweet almondbutter	PJSPSPPP
lsweet almondmilk	PJVPPPPP
lsweet anko	OMWPMPPP
lsweet apricot	NPVPMPPP
lsweet bacon	TTLMPPPP
lsweet banana	OJUPRPPP
lsweet barebelloreo	PPUPLPPP
lsweet berry	MUNPOPPP
lsweet birthdaycake	OLUPPPPP
lsweet biscoff	LPTPPPPP
lsweet brioch	PLVPNPPP
lsweet brownsugar	PKXPNPPP
lsweet browny	PMJPYPPP
lsweet butter	NXOPLPPP
lsweet cake	QMMPTPPP
lsweet candy	MOPPTPPP
lsweet caramel	ONTPOPPP
lsweet cherry	QNLPUPPP
lsweet chip	PKPPVPPP
lsweet chocolate	OLRPTPPP
lsweet chocolatechip	PNSPOPPP
lsweet chocolateicing	PMPPTPPP
lsweet cocoa	OMTPPPPP
lsweet creamcheeseicing	PLTPQPPP
lsweet creamer	PMPPTPPP
lsweet creamtea	PUPPKPPP
lsweet crisp	OLOPVPPP
lsweet custard	MRTQLPPP
lsweet douhuawithpeanut	PTPPLPPP
lsweet egg	QC_PNPPP
lsweet fruit	PMNPUPPP
lsweet grahamcracker	PNTPOPPP
lsweet grassjelly	POMPTPPP
lsweet hawthorn	PLTPPPPP
lsweet hazelnut	PSQPLPPP
lsweet honey	OPUPLPPP
lsweet icing	MLURPPPP
lsweet jelly	POUPKPPP
lsweet kcalmatecheese	PPVPJPPP
lsweet ladyfinger	PLTPPPPP
lsweet lentil	PONPTPPP
lsweet maplesyrup	OVMPOPPP
lsweet marshmallow	ONXPKPPP
lsweet oat	ONUPOPPP
lsweet orange	QMSPNPPP
lsweet peanutbuttercup	PPTPLPPP
lsweet peperoalmond	PPTPLPPP
lsweet pistachio	PKXPNPPP
lsweet redbean	POUPMPPP
lsweet rice	PLMPWPPP
lsweet riceball	PMSPPPPP
lsweet rosesyrupmilk	PPTPLPPP
lsweet sauce	PPUPKPPP
lsweet sausage	PRKPSPPP
lsweet sconewithclottedcreamandjam	PXOPKPPP
lsweet scoopofvanilla	PWKPOPPP
lsweet seasalt	PONPSPPP
lsweet stickyrice	PKVPPPPP
lsweet strawberry	ORRPMPPP
lsweet sugar	QJQOTPPP
lsweet sweetpotato	PJWPPPPP
lsweet syrup	NUPPNPPP
lsweet taro	PKVPPPPP
lsweet tea	JVNPSPPP
lsweet tongsui	UMOPOPPP
lsweet walnut	OKVPQPPP
lsweet whey	PMSPPPPP
lsweet whippedcream	ORTPNOOO
lsweet whitechocolate	POWPKPPP
lsweet yam	PMTPOPPP
lundefined 196doublelemon	OKNSVPPP
lundefined 5star	UKPPPPPP
lundefined afternoontea	UKPPPPPP
lundefined apple	PTOOOPPP
lundefined applecidervinegar	ULPPOPPP
lundefined asparagus	MUOPNPPP
lundefined banana	LTOPRPPP
lundefined bean	VIRPPPPP
lundefined bhutta	LUPPPPPP
lundefined blackeyedpea	ULPPOPPP
lundefined bowl	QOPPPSOO
lundefined bread	SJRPRPPP
lundefined breadandbutter	TLPPPPPP
lundefined brownsugar	NPPPSPPP
lundefined bun	VKOPQPPP
lundefined butter	SHOPWPPP
lundefined candy	UIPPRPPP
lundefined cappuccino	LVPPNPPP
lundefined caramel	TKSPNPPP
lundefined celery	LUOPPPPP
lundefined cheese	RMTONPPP
lundefined cheshirecheese	SNPPPPPP
lundefined chickenrice	SLUPMPPP
lundefined chickenthigh	NONPVPPP
lundefined chilipepper	SMPPPPPP
lundefined chip	SIRPRPPP
lundefined chorizo	PNVPLPPP
lundefined christmadinner	MSPPPPPP
lundefined cinnamonroll	UKPPPPPP
lundefined cocoa	ULNPRPPP
lundefined cortado	KUPPPPPP
lundefined crabby	TLPPPPPP
lundefined crackling	YGPPPPPP
lundefined crepe	KUPPPPPP
lundefined custard	XFPPSPPP
lundefined cutting	SMPPPPPP
lundefined dabba	WIPPPPPP
lundefined dahi	VMPPMPPP
lundefined dietcoke	TITOPPPP
lundefined egg	TKNPTPPP
lundefined eggwhite	WKOPPPPP
lundefined falafel	MRRPPPPP
lundefined fish	UKPPQPPP
lundefined friedchicken	TJPPSPPP
lundefined ginger	MTQPNPPP
lundefined girldinner	TLPPPPPP
lundefined gnocchi	MSSPLPPP
lundefined granola	UIOPTPPP
lundefined greentea	SLPPRPPP
lundefined halfbaked	YGPPPPPP
lundefined herb	TLPPPPPP
lundefined honey	VJOPRPPP
lundefined hotelbreakfast	YGPPPPPP
lundefined ice	TLPPPPPP
lundefined icecream	QKUPOPPP
lundefined idlivada	PPVPJPPP
lundefined jelly	IWPPPPPP
lundefined jerseymikeregular	UKPPPPPP
lundefined kebab	WIPPPPPP
lundefined kimchi	SLOPRPPP
lundefined lemon	UKOPQPPP
lundefined lemonpepper	PNUPMPPP
lundefined lunchbox	ULPPOPPP
lundefined malacrayfish	PPVPJPPP
lundefined maplesyrup	PLOPVPPP
lundefined mealprepbox	VKPPOPPP
lundefined milk	TIQPRPPP
lundefined minestrone	KUPPPPPP
lundefined mint	RLOPTPPP
lundefined misosoup	PPOPQPPP
lundefined munchy	TLPPPPPP
lundefined mutton	TLPPPPPP
lundefined ninetyninecone	ULPPOPPP
lundefined noodle	MTPOQOPP
lundefined oat	OSPPPOOP
lundefined oldfashioned	VLPPPOPP
lundefined olive	VHRPQPPP
lundefined omelette	LUMPRPPP
lundefined onion	UOPPNPPP
lundefined oyster	ULPPPPPP
lundefined oysteregg	PMUPNPPP
lundefined pea	UMKPSPPP
lundefined peanutbutter	QHQPWPPP
lundefined peasoup	VJPPPPPP
lundefined pepper	SKOPSPPP
lundefined popcorn	MSPPQPPP
lundefined port	TLPPPPPP
lundefined potato	QUOOLPPP
lundefined potatosalad	TLPPPPPP
lundefined rasher	VJPPPPPP
lundefined rib	SNPPPPPP
lundefined rice	WKPNPOPP
lundefined riceandgreen	PMUPNPPP
lundefined risotto	KVOPPPPP
lundefined roll	VHQQOPPP
lundefined rye	UIOPSPPP
lundefined salad	JUMPTPPP
lundefined saladbar	VKPPOPPP
lundefined salt	SMQPOPPP
lundefined sangria	NRPPPPPP
lundefined seed	UKPPPPPP
lundefined seltzer	ONPPSPPP
lundefined shady	UKPPPPPP
lundefined sherry	UMOPPPPP
lundefined sidesalad	OLPPVPPP
lundefined skyr	KUPPPPPP
lundefined smallfry	UJRPPPPP
lundefined smoothy	LVOPPPPP
lundefined soymilk	PJLPZPPP
lundefined squash	RIPPTPPP
lundefined squid	VKOPQPPP
lundefined steak	LTPPPPPP
lundefined sugar	TIROQPPP
lundefined sundaylunch	TLPPPPPP
lundefined sweet	SMOPROPP
lundefined sweetpotato	RIQPTPPP
lundefined syrup	UKOPQPPP
lundefined tarofreshmilk	PPVPJPPP
lundefined taromilktea	ULPPOPPP
lundefined tea	TNPPOPPP
lundefined toasty	TNOPOPPP
lundefined tomato	TMQPNPPP
lundefined tuna	NNOPVPPP
lundefined tunainspringwater	PITPTPPP
lundefined turkeysandwich	PKUPPPPP
lundefined vegetable	LTRPNPPP
lundefined wedge	KRPPQSPP
lundefined wholefoodhotbar	YHPPOPPP
lundefined wholemeal	LVNPQOPP
lundefined wholemilk	OONPUPPP
lundefined wine	SMPPPPPP
lundefined yogurtcoveredraisin	PIVPRPPP
lundefined zucchini	OQTPLPPP
lundefined \u5c0f\u9f99\u867e	WKPPMPPP
lvegetable apple	PKLPZPPP
lvegetable basil	OQRPOPPP
lvegetable bean	PTOPLPPP
lvegetable beef	POLPUPPP
lvegetable beer	PUOPLPPP
lvegetable beet	POKPVPPP
lvegetable blackbean	PPLPTPPP
lvegetable butter	NTNROPPP
lvegetable chip	RJOPUPPP
lvegetable cob	TLOPQPPP
lvegetable dal	PWPPIPPP
lvegetable dressing	NNNPWPPP
lvegetable egg	PTLPQPPP
lvegetable frittata	PLPPUPPP
lvegetable garlic	PKVPOPPP
lvegetable green	QISOWOOO
lvegetable hummus	OUMPPPPP
lvegetable lemon	PZLPKPPP
lvegetable lentil	PVPPJPPP
lvegetable lentilsoup	PJPPVPPP
lvegetable lightmayonnaise	PRRPMPPP
lvegetable mayonnaise	PKVPOPPP
lvegetable moongdal	PUNPMPPP
lvegetable paneer	PKSPRPPP
lvegetable papaya	PPMPTPPP
lvegetable pea	PRQPMPPP
lvegetable peanutbutter	PVNPMPPP
lvegetable pepper	SSJPQPPP
lvegetable pizza	TOLPQPPP
lvegetable pork	POMPTPPP
lvegetable porkribsoup	PKOPVPPP
lvegetable potato	TPOLRPPP
lvegetable rice	O[LRIPPP
lvegetable ricebowl	PLPPTPPP
lvegetable ricenoodle	PVMPMPPP
lvegetable risotto	PKPPVPPP
lvegetable romaine	OMTPOPPP
lvegetable roti	PTLPPPPP
lvegetable salad	PJOPXPPP
lvegetable salmon	PLVPNPPP
lvegetable salt	OUNSKPPP
lvegetable sauce	PNPPRPPP
lvegetable sesameseed	PTOPMPPP
lvegetable shrimp	PUKPPPPP
lvegetable soup	PMOPUPPP
lvegetable spaghetti	PKPPUPPP
lvegetable stickyrice	PULPPPPP
lvegetable taco	PNOPSPPP
lvegetable tagliatelle	PKPPUPPP
lvegetable tahini	PXKPMPPP
lvegetable tofu	PJQPUPPP
lvegetable tomato	PTJPSPPP
lvegetable tomatosauce	PLPPUPPP
lvegetable vegetable	SRJPQPPP
lvegetable yogurt	PUNPMPPP
lyogurt banana	RQMPPPPP
lyogurt bostoncream	PNUPMPPP
lyogurt granola	MUORNPPP
lyogurt honey	OVMPOPPP
lyogurt mango	NJVPRPPP
lyogurt muesli	NTPPOPPP
lyogurt orange	PKNPWPPP
lyogurt passionfruit	PVMPMPPP
lyogurt pie	PPMPSPPP
lyogurt raspberry	PSOPNPPP
lyogurt yogurt	PITPUPPP
malcohol name  alcohol	LL\\ONPOP
malcohol name  drink	RJNPVPPP
malcohol name  fish	PNNPTPPP
malcohol name  fruit	QFYPPPPP
malcohol name  meat	TSKPNPPP
malcohol name  sauce	TMQONPPP
malcohol name  snack	NYOPJPPP
malcohol name  sweet	SMUPKPPP
malcohol name  vegetable	TOPPMPPP
malcohol name and alcohol	OONOWOOO
malcohol name and drink	PKOPVPPP
malcohol name and sweet	UNOPNPPP
malcohol name comma alcohol	PIZPNPPP
malcohol name comma sweet	PUMPNPPP
malcohol name madewith alcohol	PLUPOPPP
malcohol name with alcohol	PF]PNPPP
malcohol name with drink	PJYPNPPP
malcohol part  cafe	PPUPKPPP
malcohol part  drink	OOLPWPPP
malcohol part  sugar	PPSPMPPP
malcohol part and alcohol	PPUPLPPP
malcohol part and drink	PMXPLPPP
malcohol part and fruit	POUPLPPP
malcohol part with alcohol	OLUPPPPP
malcohol part with drink	PJXPOPPP
mbean name  dish	RHMPXPPP
mbean name  egg	PXLPLPPP
mbean name  fish	PULPPPPP
mbean name  grain	OVNPNPOP
mbean name  sandwich	QLNPUPPP
mbean name  sauce	PUQPJPPP
mbean name  vegetable	OVJPQPPP
mbean name and meat	PTOPLPPP
mbean name comma dish	PULPOPPP
mbean name comma grain	PPMPSPPP
mbean name madewith bean	PLTPPPPP
mbean name on bread	OYJPMPPP
mbean name with grain	PULPPPPP
mbean name with sauce	PWKPOPPP
mbean name with vegetable	PMTPOPPP
mbean part  sauce	NOWPMPPP
mbread name  bread	OHUPWPOP
mbread name  cafe	RZOPFPPP
mbread name  cereal	STPPJPPP
mbread name  cheese	NWPQJPPP
mbread name  dish	O[PPGPPP
mbread name  drink	QVOPJPPP
mbread name  egg	PZLPKPPP
mbread name  fat	M\\NRHPPP
mbread name  fish	TUNLNPPP
mbread name  fruit	VRLPLPPP
mbread name  nut	PSMSMPPP
mbread name  sandwich	QJQPUPPP
mbread name  sauce	QZKPKPPP
mbread name  sweet	RVNPKPPP
mbread name  vegetable	M\\NPJPPP
mbread name  yogurt	OXLPMPPP
mbread name and dish	LZNPLPPP
mbread name and sauce	PUOPMPPP
mbread name and vegetable	PVOPKPPP
mbread name comma cured	PVLPOPPP
mbread name comma egg	PULPOPPP
mbread name with bread	PIXPOPPP
mbread name with dish	OXJPOPPP
mbread name with fat	OXKPOPPP
mbread name with fruit	QLOPTPPP
mbread name with nut	OZJPNPPP
mbread name with sauce	PWLONPPP
mbread name with sugar	N_GPNPPP
mbread name with sweet	PVKPPPPP
mbread part  cheese	PPUPKPPP
mbread part  vegetable	PPWPIPPP
mbread part comma cafe	PUKPPPPP
mbread part comma snack	OUMPPPPP
mbread part with fat	PTMPOPPP
mcafe name  bean	SMIRUPPP
mcafe name  bread	RWMOKPPP
mcafe name  cafe	PDVO[ONO
mcafe name  cereal	PJRPUPPP
mcafe name  dish	TRMPMPPP
mcafe name  milk	PKTROPPP
mcafe name  nut	RLXPKPPP
mcafe name  sauce	LOQWNPPP
mcafe name  soup	NUPNPPPP
mcafe name  spice	PNVPLPPP
mcafe name  sugar	MNNTTPPP
mcafe name  sweet	PSQRKPPP
mcafe name  vegetable	TMNPRPPP
mcafe name and fruit	NWOPLPPP
mcafe name and sweet	LWNRLPPP
mcafe name comma cafe	QC[OSPOP
mcafe name madewith cafe	PLTPPPPP
mcafe name madewith milk	PLYPLPPP
mcafe name on sauce	ONSPOPPP
mcafe name stop milk	PKPPUPPP
mcafe name with drink	PMVPMPPP
mcafe name with spice	UNNPOPPP
mcafe name with sugar	NVNPNPPP
mcafe name with sweet	SSKPPPPP
mcafe part  cafe	OLSQRPPP
mcafe part  milk	MMUOSPPP
mcafe part  sweet	ORIQVPPP
mcafe part and milk	PMTPPPPP
mcafe part and sugar	PYIPOPPP
mcafe part with sugar	PVIPQPPP
mcereal name  bread	UQOOLPPP
mcereal name  cereal	OITPVPOP
mcereal name  fruit	QZIPMPPP
mcereal name  grain	TMOPRPNP
mcereal name  milk	NbJPGPPP
mcereal name  nut	NRTPLPPP
mcereal name  powder	OVMPOPPP
mcereal name  sandwich	OWPOKPPP
mcereal name  sugar	NNXQLPPP
mcereal name  sweet	UJNPTPPP
mcereal name  yogurt	PVLPNPPP
mcereal name and milk	PUNPMPPP
mcereal name comma cereal	PJWPPPPP
mcereal name comma fruit	RQKPRPPP
mcereal name comma milk	PZHPOPPP
mcereal name with cereal	PMUPNPPP
mcereal name with drink	PNTPOPPP
mcereal name with fruit	PWKPOPPP
mcereal name with milk	O\`DPNPPP
mcereal name with nut	PUHPSPPP
mcereal name with powder	PUMPNPPP
mcereal name with sugar	PUMPOPPP
mcereal part  fruit	PORPPPPP
mcereal part  milk	ROQPNPPP
mcereal part and milk	PIWPPPPP
mcereal part comma egg	PMSPPPPP
mcereal part comma milk	PKUPPPPP
mcereal part comma nut	PLUPPPPP
mcereal part comma yogurt	PLTPPPPP
mcereal part line milk	PMTPPPPP
mcereal part with fruit	OXJPOPPP
mcheese name  bread	QNLPVPPP
mcheese name  cheese	OLSPTPPP
mcheese name  cured	PWMPLPPP
mcheese name  dish	PJNRWPPP
mcheese name  egg	PGOP[PPP
mcheese name  fruit	OZJPNPPP
mcheese name  snack	PWNPKPPP
mcheese name  spice	PXKPMPPP
mcheese name  sugar	PXNPJPPP
mcheese name  sweet	PJNPXPPP
mcheese name  vegetable	RSLPPPPP
mcheese name and dish	PJPPVPPP
mcheese name and sauce	PLPPUPPP
mcheese name and vegetable	POMPUPPP
mcheese name comma cheese	PNUPMPPP
mcheese name comma vegetable	PQKPUPPP
mcheese name madewith fat	PNMPUPPP
mcheese name on bread	RNKPUPPP
mcheese name with fruit	PWJPOPPP
mcheese name with vegetable	PUKPPPPP
mcured name  bean	PUNPNPPP
mcured name  bread	OPMQSPPP
mcured name  cheese	PVJPPPPP
mcured name  cured	RQKOVOOO
mcured name  dish	PGMP\\PPP
mcured name  egg	PUJPQPPP
mcured name  grain	PKOPVPPP
mcured name  sandwich	PLOPVPPP
mcured name  soup	PKOPUPPP
mcured name  sugar	PUPPKPPP
mcured name  vegetable	ORLPSPPP
mcured name and sauce	PNPPRPPP
mcured name comma bread	PVLPOPPP
mcured name comma cheese	PUOPLPPP
mcured name comma vegetable	PRMPQPPP
mcured name with fruit	PUKPPPPP
mcured name with potato	PTLPQPPP
mdish name  alcohol	URLPMPPP
mdish name  bean	LOZPKPPP
mdish name  cafe	O]NPGPPP
mdish name  cheese	MOURMPPP
mdish name  cured	OPURKPPP
mdish name  drink	NXMSJPPP
mdish name  egg	ORRQLPPP
mdish name  fish	NI^RJPPP
mdish name  fruit	SVLPKPPP
mdish name  grain	TOVOJOPO
mdish name  meat	POXPKPPP
mdish name  sauce	PSSPKPPP
mdish name  snack	NUSQIPPP
mdish name  soup	PVOPLPPP
mdish name  sweet	URNOMPPP
mdish name  vegetable	NUTRGPPP
mdish name  yogurt	SWNOIPPP
mdish name and bread	OXOPLPPP
mdish name and cafe	OXOPKPPP
mdish name and dish	OWNOPOOO
mdish name and drink	PUMPNPPP
mdish name and grain	PXOPJPPP
mdish name and sauce	PVNRKPPP
mdish name and soup	P\\NPGPPP
mdish name and vegetable	PVMQNPPP
mdish name colon bean	PMUPOPPP
mdish name colon bread	NMVPOPPP
mdish name colon dish	PHZPOPPP
mdish name colon fish	PKWPOPPP
mdish name colon grain	PKXPOPPP
mdish name colon meat	NKUPRPPP
mdish name colon sandwich	PNTPOPPP
mdish name comma bean	PMUPOPPP
mdish name comma dish	SIXPMPPP
mdish name comma drink	PVKPOPPP
mdish name comma egg	PLVPOPPP
mdish name comma fruit	QSLPPPPP
mdish name comma potato	PNSPOPPP
mdish name comma sandwich	PUQPKPPP
mdish name comma sauce	TMQQNPPP
mdish name comma sweet	OYLPLPPP
mdish name line bread	PTNPOPPP
mdish name line fish	PSMPPPPP
mdish name line grain	PLTPPPPP
mdish name madewith bean	PNSPPPPP
mdish name madewith dish	PKVPOPPP
mdish name madewith grain	PHZPOPPP
mdish name on bread	PVKPOPPP
mdish name on grain	NWOPLPPP
mdish name on vegetable	OVLPOPPP
mdish name stop grain	OMUPPPPP
mdish name stop meat	PIXPPPPP
mdish name stop sugar	UMPPOPPP
mdish name stop sweet	VNNPOPPP
mdish name with bean	OHYPQPPP
mdish name with bread	PTMPPPPP
mdish name with cured	OLVPPPPP
mdish name with egg	OYHPQPPP
mdish name with fat	OULPPPPP
mdish name with fish	OD[PSPPP
mdish name with grain	OQOORPPP
mdish name with meat	ONVPNPPP
mdish name with other	PTLPPPPP
mdish name with sandwich	PLWPMPPP
mdish name with sauce	OVPPLPPP
mdish name with soup	OUNPOPPP
mdish name with spice	OTOPOPPP
mdish name with sugar	PYIPOPPP
mdish name with vegetable	OPUPNPPP
mdish name with yogurt	PVKPPPPP
mdish part  alcohol	OOKPWPPP
mdish part  bread	RLQPRPPP
mdish part  cheese	OLUPOPPP
mdish part  cured	ONZPIPPP
mdish part  dish	RNTOMPPP
mdish part  egg	OJXQOPPP
mdish part  fat	OPUOMPPP
mdish part  fish	OLRPSPPP
mdish part  fruit	PLTPPPPP
mdish part  grain	NHSQVOOQ
mdish part  meat	TNMOSPPP
mdish part  nut	ONTPOPPP
mdish part  other	OKZPLPPP
mdish part  potato	LLYRMPPP
mdish part  sauce	OKSQSPPP
mdish part  snack	OLVSLPPP
mdish part  soup	PMOPUPPP
mdish part  sweet	MPPOTPPP
mdish part  vegetable	NE]SOPPP
mdish part  yogurt	PNWPLPPP
mdish part and bread	OKVPPPPP
mdish part and cheese	PKUPQPPP
mdish part and cured	PNSPOPPP
mdish part and dish	PLYPLPPP
mdish part and drink	PWJPPPPP
mdish part and egg	PMTPPPPP
mdish part and fat	PJYPNPPP
mdish part and grain	OKYPNPPP
mdish part and meat	OPSPNPPP
mdish part and potato	OIYPOPPP
mdish part and sauce	OLYPLPPP
mdish part and snack	OKYPNPPP
mdish part and vegetable	PEZPRPPP
mdish part colon bread	PUKPPPPP
mdish part comma cheese	PNTPOPPP
mdish part comma cured	RLSPPPPP
mdish part comma dish	PKVPOPPP
mdish part comma drink	PWJPPPPP
mdish part comma egg	PIYPPPPP
mdish part comma fat	PIXPPPPP
mdish part comma fish	PMTPPPPP
mdish part comma meat	PIWPPPPP
mdish part comma nut	PJWPPPPP
mdish part comma potato	PHXPPPPP
mdish part comma vegetable	OK[ONOOO
mdish part in bread	QHXPNPPP
mdish part in sauce	TMSPMPPP
mdish part in vegetable	OMUPOPPP
mdish part line bread	PLUPPPPP
mdish part line dish	PULPPPPP
mdish part line fruit	PMSPPPPP
mdish part line sauce	PLTPPPPP
mdish part line vegetable	PJVPPPPP
mdish part on bread	PNSPOPPP
mdish part on grain	OJYPOPPP
mdish part with bread	OXJPPPPP
mdish part with fish	PKUPPPPP
mdish part with grain	OWLPOPPP
mdish part with sauce	PVMPOPPP
mdish part with vegetable	PLUPPPPP
mdrink name  cafe	PGPPYPPP
mdrink name  drink	MGSO\\OOO
mdrink name  egg	PKOPUPPP
mdrink name  fish	SLNPSPPP
mdrink name  fruit	NFZPRPPP
mdrink name  meat	PJNPXPPP
mdrink name  nut	PNVPLPPP
mdrink name  snack	PLPPTPPP
mdrink name  sweet	PNXPJPPP
mdrink name  vegetable	RIWPNPPP
mdrink name and drink	OKOPXPPP
mdrink name comma drink	PHYPOPPP
mdrink name comma sweet	PQKPTPPP
mdrink name with fruit	PLUPPPPP
mdrink name with vegetable	PIXPPPPP
mdrink part  drink	PPKPUPPP
mdrink part  fruit	OOJPYPPP
mdrink part and drink	PNRPPPPP
mdrink part and sugar	PLUPOPPP
mdrink part comma fruit	PMTPPPPP
megg name  bread	OQNPRPPP
megg name  cafe	NZOPJPPP
megg name  egg	PGXOTOOP
megg name  fish	PTNPMPPP
megg name  fruit	QULOOPPP
megg name  milk	PXMPKPPP
megg name  sauce	MTPOOPPP
megg name  vegetable	QXKOMPPP
megg name and vegetable	PMNPVPPP
megg name comma cured	OVMPOPPP
megg name madewith egg	PMTPPPPP
megg name madewith fat	POLPUPPP
megg name madewith sauce	PPLPUPPP
megg name with bread	PXIPOPPP
megg name with cheese	PRKPSPPP
megg name with egg	PKXPMPPP
megg name with vegetable	QUIPQPPP
megg part and bread	PTLPPPPP
megg part and cheese	PNRPPPPP
megg part and fat	PKUPPPPP
mfat name  sugar	QWOPJPPP
mfat name  vegetable	PWOPKPPP
mfat name comma nut	PMOPTPPP
mfish name  bean	QZKPKPPP
mfish name  dish	ONNPVPPP
mfish name  drink	PUOPKPPP
mfish name  egg	PUMPNPPP
mfish name  grain	PVMOOPPP
mfish name  potato	PZNPIPPP
mfish name  sandwich	PLOPUPPP
mfish name  sauce	PUMPNPPP
mfish name  vegetable	PYIPNPPP
mfish name and sauce	PLOPUPPP
mfish name and vegetable	PUMPNPPP
mfish name comma grain	PWLPNPPP
mfish name comma potato	OXMPNPPP
mfish name comma vegetable	OZJPMPPP
mfish name in fat	PMWPLPPP
mfish name on vegetable	NVMPOPPP
mfish name with alcohol	PULPPPPP
mfish name with bean	PSKPRPPP
mfish name with grain	PSKPSPPP
mfish name with potato	PVKPPPPP
mfish name with vegetable	PXJPOPPP
mfruit name  alcohol	QENO]PPP
mfruit name  bread	RMNPSPPP
mfruit name  cereal	POLPTPPP
mfruit name  cheese	PXNPJPPP
mfruit name  dish	TLMOTPPP
mfruit name  drink	PPLOTPPP
mfruit name  fruit	RMLPVPPP
mfruit name  nut	SZIPLPPP
mfruit name  sandwich	PMOPSPPP
mfruit name  sauce	QNOPRPPP
mfruit name  shake	PIOPXPPP
mfruit name  snack	PXOPJPPP
mfruit name  spice	PMLPWPPP
mfruit name  sweet	XLJNVPOP
mfruit name  vegetable	SLOPSPPP
mfruit name and nut	OPMPTPPP
mfruit name and sauce	PVNPLPPP
mfruit name and yogurt	PTPPMPPP
mfruit name comma cheese	PVLPOPPP
mfruit name comma fruit	UOMPOPPP
mfruit name comma sauce	TSLPNPPP
mfruit name comma sweet	OWLPOPPP
mfruit name in drink	PNUPMPPP
mfruit name in sugar	NNMPWPPP
mfruit name with cheese	PVKPPPPP
mfruit name with nut	P\\FPOPPP
mfruit name with sauce	OXJPOPPP
mfruit name with sugar	PTMPOPPP
mfruit name with yogurt	PVJPPPPP
mfruit part  fruit	PMVPMPPP
mfruit part comma fruit	PLTPPPPP
mgrain name  bean	PUOPLPPP
mgrain name  dish	TUJPMPPP
mgrain name  egg	PXLPLPPP
mgrain name  fish	PYLPKPPP
mgrain name  grain	MHSOWPSO
mgrain name  meat	QVLOMPPP
mgrain name  milk	PKPPUPPP
mgrain name  sandwich	TROPKPPP
mgrain name  sauce	RWLRIPPP
mgrain name  soup	NYPPJPPP
mgrain name  vegetable	M[NPKPPP
mgrain name and grain	PWOPKPPP
mgrain name and meat	TSPPJPPP
mgrain name and vegetable	PUNPMPPP
mgrain name colon grain	PNTPOPPP
mgrain name comma bean	OVLPPPPP
mgrain name comma dish	MQPPRPPP
mgrain name comma vegetable	PRKPTPPP
mgrain name in sauce	PTMPOPPP
mgrain name with egg	PWJPPPPP
mgrain name with fish	PWJPPPPP
mgrain name with fruit	PLOPUPPP
mgrain name with nut	PLTPPPPP
mgrain name with sauce	PSIPVPPP
mgrain name with vegetable	PONPUPPP
mgrain part  bean	PQTPKPPP
mgrain part  fruit	POVPLPPP
mgrain part  nut	PJUPPPPP
mgrain part  sauce	PPNPRPPP
mgrain part  soup	PNTPNPPP
mgrain part  vegetable	PRUPJPPP
mgrain part comma cereal	PNRPPPPP
mgrain part comma grain	PORPPPPP
mgrain part comma vegetable	PSMPPPPP
mgrain part stop vegetable	PUKPPPPP
mgrain part with sauce	PUKPPPPP
mmeat name  alcohol	PXNPKPPP
mmeat name  bean	PSJPSPPP
mmeat name  cured	PKNPWPPP
mmeat name  dish	ROMPTPPP
mmeat name  grain	N[ISKPPP
mmeat name  meat	RLORTOOO
mmeat name  potato	QZMNIPPP
mmeat name  sandwich	SGMPYPPP
mmeat name  snack	OLOPVPPP
mmeat name  soup	PHOPZPPP
mmeat name  vegetable	OYIPPPPP
mmeat name and cheese	PIOPXPPP
mmeat name and cured	PNOPSPPP
mmeat name and dish	PKOPWPPP
mmeat name and egg	PSPPMPPP
mmeat name and meat	OLNO[NPO
mmeat name and sauce	PMPPTPPP
mmeat name colon grain	PTMPPPPP
mmeat name comma grain	OYKOOPPP
mmeat name comma meat	OLRPTOPP
mmeat name comma potato	OWMPNPPP
mmeat name comma sweet	PULPOPPP
mmeat name comma vegetable	PTLPRPPP
mmeat name with bean	PTKPRPPP
mmeat name with dish	PSJPTPPP
mmeat name with grain	PUIPSPPP
mmeat name with potato	PXIPOPPP
mmeat name with sauce	PVHPTPPP
mmeat name with spice	PJWPOPPP
mmeat name with vegetable	RXGPQOPP
mmeat part  potato	PXKPMPPP
mmeat part  sauce	ORJPUPPP
mmeat part  vegetable	PYKPMPPP
mmeat part and grain	PUKPPPPP
mmeat part comma vegetable	PLTPPPPP
mmeat part with grain	PVJPPPPP
mmeat part with vegetable	PTLPPPPP
mmilk name  cafe	QKOPVPPP
mmilk name  drink	PWOPKPPP
mmilk name  fruit	PZLPJPPP
mmilk name  sugar	OXMQKPPP
mmilk name  sweet	RNLNWPPP
mmilk name  yogurt	PNPPRPPP
mnut name  bean	PMNPUPPP
mnut name  cereal	QMOPRPPP
mnut name  dish	TKMPTPPP
mnut name  fruit	QWJPOPPP
mnut name  meat	RNKPVPPP
mnut name  milk	PHOPYPPP
mnut name  nut	OJPPXPPP
mnut name  snack	TKOPRPPP
mnut name  spice	STKPNPPP
mnut name  sweet	OJLP[PPP
mnut name and nut	PLOPUPPP
mnut name comma nut	PNSPPPPP
mnut name comma sweet	PMLPVPPP
mnut part  sweet	LOVPOPPP
mpotato name  bean	PVJPPPPP
mpotato name  bread	MVNOOPPP
mpotato name  dish	RQNPPPPP
mpotato name  drink	PUNPMPPP
mpotato name  potato	MLPPYPPP
mpotato name  sauce	PZMPIPPP
mpotato name  vegetable	PRQPNPPP
mpotato name and vegetable	PTOPNPPP
mpotato name comma meat	QSLPOPPP
mpotato name comma vegetable	OPPPQPPP
mpotato name line vegetable	PUPPLPPP
mpotato name with dish	PUKPPPPP
mpotato part and fat	PLTPPPPP
mpowder name  drink	PSMPPPPP
mpowder name  milk	PVKPNPPP
msandwich name  bread	MITRTPPP
msandwich name  cafe	RYOPGPPP
msandwich name  cured	MLXSKPPP
msandwich name  dish	NWNQMPPP
msandwich name  drink	QVMPLPPP
msandwich name  egg	ML[PLPPP
msandwich name  fish	PMVPMPPP
msandwich name  fruit	SWLPKPPP
msandwich name  meat	MO[PJPPP
msandwich name  nut	POVPLPPP
msandwich name  sandwich	TONOTOOO
msandwich name  snack	QVMPMPPP
msandwich name  vegetable	NNSTLPPP
msandwich name and drink	PXOPJPPP
msandwich name and potato	NVOPMPPP
msandwich name and sandwich	OLOOXOPO
msandwich name colon bread	PMVPNPPP
msandwich name colon nut	PMUPOPPP
msandwich name comma bread	PNRPQPPP
msandwich name comma cheese	OKQPUPPP
msandwich name comma cured	OJWPOPPP
msandwich name comma dish	PMWPMPPP
msandwich name in cafe	PSMPPPPP
msandwich name madewith bread	PNRPPPPP
msandwich name on a sandwich	PPVPKPPP
msandwich name on bread	PKWPNPPP
msandwich name on sandwich	NLQOWPPO
msandwich name on sweet	PLOPUPPP
msandwich name stop cured	PKUPPPPP
msandwich name with bean	PHYPPPPP
msandwich name with bread	PF[POPPP
msandwich name with cheese	PGWPSPPP
msandwich name with cured	OGYPRPPP
msandwich name with dish	PGYPPPPP
msandwich name with fish	PKWPOPPP
msandwich name with meat	PG[PNPPP
msandwich name with potato	PVKPPPPP
msandwich name with sandwich	PQQPNPPP
msandwich name with sauce	OJYPOPPP
msandwich name with snack	PULPPPPP
msandwich name with soup	PTLPOPPP
msandwich name with vegetable	QIWPPPPP
msandwich part  bean	PPKPUPPP
msandwich part  bread	NKUNUPPP
msandwich part  cafe	SVKMPPPP
msandwich part  cheese	OKXRLPPP
msandwich part  cured	OKNRVPPP
msandwich part  egg	PPJPVPPP
msandwich part  fat	PMUPNPPP
msandwich part  grain	OMRPQPPP
msandwich part  meat	QNJPWPPP
msandwich part  potato	MLPURPPP
msandwich part  sauce	OKVSNPPP
msandwich part  spice	POTPMPPP
msandwich part  vegetable	OLVPPPPP
msandwich part and bread	PMTPOPPP
msandwich part and cheese	PLTPQPPP
msandwich part and drink	PWJPPPPP
msandwich part and milk	PVJPPPPP
msandwich part and sauce	OG\\POPPP
msandwich part and snack	PUKPPPPP
msandwich part comma cheese	PIYPOPPP
msandwich part comma cured	PKUPPPPP
msandwich part comma fruit	PTLPPPPP
msandwich part comma sauce	PMTPPPPP
msandwich part comma vegetable	PLVPOPPP
msandwich part in bread	PGZPOPPP
msandwich part line sauce	PKVPPPPP
msandwich part on bread	OG]PNPPP
msandwich part with meat	PMTPNPPP
msauce name  bread	PPMPTPPP
msauce name  cheese	PYLPLPPP
msauce name  drink	MURPLPPP
msauce name  egg	PTPPLPPP
msauce name  fruit	NYLPMPPP
msauce name  grain	OQLOVPPP
msauce name  meat	PPIPWPPP
msauce name  nut	NMPPUPPP
msauce name  sandwich	PLOPVPPP
msauce name  spice	PVOPKPPP
msauce name  sugar	OUOQLPPP
msauce name  sweet	RPKPUPPP
msauce name  vegetable	PWMPMPPP
msauce name and sauce	OJNP[PPP
msauce name and snack	PUNPMPPP
msauce name comma dish	PUNPOPPP
msauce name comma sauce	PKOPVPPP
msauce name comma sweet	OUNPNPPP
msauce name with vegetable	OVJPQPPP
mshake name  cafe	QHYPNPPP
mshake name  fruit	QMWOMPPP
mshake name  sweet	PNYPJPPP
mshake name colon shake	PPLPTPPP
mshake name line fruit	PKUPPPPP
mshake name with drink	PIWPPPPP
mshake name with fruit	PHZPOPPP
mshake name with milk	PIXPPPPP
mshake name with nut	PHXPPPPP
mshake name with powder	PHXPPPPP
mshake name with sauce	PIWPPPPP
mshake name with sugar	PJVPPPPP
mshake name with sweet	PLUPPPPP
mshake part  drink	UPNPMPPP
mshake part  fruit	PLTPPPPP
mshake part  nut	PKTPRPPP
mshake part  powder	PNKPWPPP
mshake part  sweet	PPHPYPPP
mshake part and drink	RGWPPPPP
mshake part and fruit	PXIPPPPP
mshake part and milk	PHYPPPPP
mshake part and powder	PLVPNPPP
mshake part and yogurt	PLTPPPPP
mshake part comma fruit	PHXPPPPP
mshake part comma milk	PJWPPPPP
mshake part comma nut	PMTPPPPP
mshake part comma vegetable	PLTPPPPP
mshake part comma yogurt	PMSPPPPP
mshake part line milk	PMTPPPPP
msnack name  cafe	OYOPJPPP
msnack name  dish	TKZPHPPP
msnack name  drink	OYNPJPPP
msnack name  fruit	PWLPMPPP
msnack name  meat	PJYPLPPP
msnack name  potato	PLOPTPPP
msnack name  snack	NGWOYOOO
msnack name  soup	PJWPNPPP
msnack name  spice	PLYPKPPP
msnack name  sugar	PMMPVPPP
msnack name  vegetable	PJTPQPPP
msnack name  yogurt	PXMPLPPP
msnack name and cafe	MWPPMPPP
msnack name and cheese	PVOPKPPP
msnack name and sauce	OWOOLPPP
msnack name comma cured	PSNPPPPP
msnack name with cheese	N[JPMPPP
msnack name with cured	PTLPPPPP
msnack name with fish	PUMPOPPP
msnack name with nut	PRKPSPPP
msnack name with sauce	O]FPOPPP
msnack name with snack	PVOPMPPP
msnack name with sugar	OVKPPPPP
msnack name with vegetable	PUKPPPPP
msnack part  sauce	PPIPWPPP
msnack part  vegetable	PPIPWPPP
msnack part and snack	POKPWPPP
msoup name  bean	NVQPLPPP
msoup name  bread	OYMRIPPP
msoup name  cafe	RTOPKPPP
msoup name  dish	RTRQHPPP
msoup name  drink	TPNPNPPP
msoup name  egg	N]MPIPPP
msoup name  grain	OTTPHOSP
msoup name  meat	NPXPJPPP
msoup name  potato	PJRPTPPP
msoup name  snack	LSOSOPPP
msoup name  soup	RIRSSOOO
msoup name  spice	PNUOMPPP
msoup name  vegetable	ORTPLPPP
msoup name and bread	PWNPLPPP
msoup name and dish	PUPPKPPP
msoup name and grain	PTNPNPPP
msoup name colon bean	PNSPOPPP
msoup name colon soup	PMWPMPPP
msoup name comma grain	NMWPNPPP
msoup name comma soup	QIWPOPPP
msoup name stop grain	PKVPPPPP
msoup name with bean	PIXPOPPP
msoup name with bread	O[HPOPPP
msoup name with cured	PTMPPPPP
msoup name with fish	PLVPNPPP
msoup name with fruit	WKNPPPPP
msoup name with grain	OTOPOPPP
msoup name with other	PJVPPPPP
msoup name with snack	PMTPPPPP
msoup name with sweet	PLTPPPPP
msoup part  cafe	PUNPLPPP
msoup part  egg	OLYPMPPP
msoup part  fat	PPUPKPPP
msoup part  grain	ONOQRPOS
msoup part  snack	POMPUPPP
msoup part  soup	SMINXPPP
msoup part  vegetable	ONXPLPPP
msoup part and grain	PVLPOPPP
msoup part and meat	OJWPPPPP
msoup part comma bread	PVJPPPPP
msoup part in soup	VLQPNPPP
mspice name  alcohol	PLNPVPPP
mspice name  cafe	OGOP[PPP
mspice name  dish	PLNPVPPP
mspice name  drink	PLOPUPPP
mspice name  grain	PLPPUPPP
mspice name  meat	PLLPYPPP
mspice name  sauce	PKPPUPPP
mspice name  sweet	QMMPVPPP
mspice name  vegetable	PXKPMPPP
msugar name  bread	PJNPXPPP
msugar name  cafe	OKOPVPPP
msugar name  fat	PLNQVPPP
msugar name  fruit	OVLPOPPP
msugar name  sauce	QMNPUPPP
msugar name and sugar	PIPPWPPP
msugar name and sweet	OWNPMPPP
msugar name with fruit	OTKPRPPP
msweet name  alcohol	UKNOTPPP
msweet name  bean	OIWPRPPP
msweet name  bread	SMPPQPPP
msweet name  cafe	KOQPUPPP
msweet name  cereal	OONPTPPP
msweet name  cured	URNLOPPP
msweet name  fruit	NK\\PMPPP
msweet name  milk	SSMOOPPP
msweet name  nut	OH\\QLPPP
msweet name  sauce	RGOPXPPP
msweet name  spice	PJRPTPPP
msweet name  sugar	PIYRLPPP
msweet name  sweet	LHZPWONO
msweet name  vegetable	TKVOLPPP
msweet name and cafe	N\\OOIPPP
msweet name and fruit	OVNPMPPP
msweet name and nut	PPNPRPPP
msweet name and sweet	MYMOPOOO
msweet name colon fruit	PKVPPPPP
msweet name colon sugar	PUKPPPPP
msweet name colon sweet	NMXPMPPP
msweet name comma bean	PMOPUPPP
msweet name comma bread	PJWPQPPP
msweet name comma cured	PWKPNPPP
msweet name comma dish	PVMPNPPP
msweet name comma grain	PKVPPPPP
msweet name comma nut	OKSPTPPP
msweet name comma sauce	PWKPNPPP
msweet name comma sugar	RJMPWPPP
msweet name comma sweet	OIWPSOPP
msweet name in sugar	NOWPMPPP
msweet name line sweet	OVOPOOOO
msweet name madewith cereal	PNTPOPPP
msweet name madewith fruit	PMUPNPPP
msweet name madewith sauce	POTPNPPP
msweet name stop sweet	MWNPOPPP
msweet name with cafe	QSNPOPPP
msweet name with cured	PJSPSPPP
msweet name with fat	NWNPOPPP
msweet name with fruit	NTNPPPPP
msweet name with milk	PVHPRPPP
msweet name with potato	PMTPPPPP
msweet name with sauce	OXNPMOPP
msweet name with spice	VNMPPPPP
msweet name with sugar	NQTOOOOP
msweet part  cafe	PSHPUPPP
msweet part  cereal	OLUPOPPP
msweet part  cured	PPJPVPPP
msweet part  fruit	PNMPUPPP
msweet part  spice	POMPTPPP
msweet part  sweet	MKVOTPPP
msweet part and egg	PHXPPPPP
msweet part and milk	PMUPOPPP
msweet part and sugar	OKWPOPPP
msweet part comma cafe	PKUPPPPP
msweet part comma milk	PMSPPPPP
msweet part comma sugar	OLUPPPPP
msweet part in sugar	OLWPOPPP
msweet part in sweet	OOUPNPPP
msweet part with fat	OUMPPPPP
mundefined name  alcohol	QINPXPPP
mundefined name  bean	PKLPZPPP
mundefined name  bread	OIQQWPPP
mundefined name  cafe	LBRPaPPP
mundefined name  cereal	PFPP\\PPP
mundefined name  cheese	OGROYPPP
mundefined name  cured	PISPTPPP
mundefined name  dish	NCTO^POP
mundefined name  drink	NGQP[PPP
mundefined name  egg	OEOP^PPP
mundefined name  fat	NLOOXPPP
mundefined name  fish	RFLP]PPP
mundefined name  fruit	NHSPXPPP
mundefined name  grain	OHROYOOO
mundefined name  meat	PHOPZPPP
mundefined name  milk	PGPP[PPP
mundefined name  nut	OEKQaPOP
mundefined name  other	PNOPSPPP
mundefined name  potato	OIOPZPPP
mundefined name  powder	PKPPUPPP
mundefined name  sandwich	OJSOVPOP
mundefined name  sauce	PGPPZPPP
mundefined name  shake	PMOPVPPP
mundefined name  snack	NDRP\\PPP
mundefined name  soup	QESQVPPP
mundefined name  spice	OJSPTPPP
mundefined name  sugar	OFROZPPP
mundefined name  sweet	OEQO]POP
mundefined name  vegetable	OCSO^POP
mundefined name  yogurt	PKPPVPPP
mundefined name and drink	PKOPVPPP
mundefined name and vegetable	PLOPVPPP
mundefined name comma cured	PMTPPPPP
mundefined name comma meat	POVPKPPP
mundefined name comma sweet	OTPPMPPP
mundefined name in meat	ONMPWPPP
mundefined name with dish	PIWPPPPP
mundefined name with drink	PJXPMPPP
mundefined name with sweet	MRSPNPPP
mundefined part  bread	PPLPTPPP
mundefined part  cured	POTPMPPP
mundefined part  dish	POWPKPPP
mundefined part  sauce	OMXPLPPP
mundefined part  soup	POKPWPPP
mundefined part  spice	PPUPLPPP
mundefined part  sweet	OOOPSPPP
mundefined part and vegetable	OJXPOPPP
mundefined part comma cured	PJVPPPPP
mundefined part comma dish	PKUPPPPP
mundefined part comma grain	OMVPPPPP
mundefined part with sugar	OKVPPPPP
mundefined undefined  bean	OUOPOOPP
mundefined undefined  bread	QVNONNPO
mundefined undefined  cereal	PUNOONPP
mundefined undefined  cured	QRNPPPPP
mundefined undefined  dish	RYNOLNOO
mundefined undefined  egg	LYNPOOPP
mundefined undefined  fruit	PVOOOOOP
mundefined undefined  grain	NWNONROO
mundefined undefined  meat	QUNOOOPP
mundefined undefined  milk	SSMPOOPP
mundefined undefined  sandwich	OXOONNOO
mundefined undefined  sauce	RQOPOOPP
mundefined undefined  shake	MXOOONPP
mundefined undefined  snack	NVOPOOPP
mundefined undefined  soup	OWOOONPP
mundefined undefined  spice	TMPPPPPP
mundefined undefined  sugar	VMOPPOPP
mundefined undefined  sweet	RVOONOOO
mundefined undefined  vegetable	RSNOOOPP
mundefined undefined  yogurt	JXOPPOPP
mundefined undefined colon egg	NWMPPPPP
mundefined undefined colon meat	OWLPOPPP
mundefined undefined colon sandwich	NUOPOPPP
mundefined undefined comma cereal	LVOPPPPP
mundefined undefined comma dish	OVMPPOPP
mundefined undefined comma fish	NTOPPPPP
mundefined undefined comma fruit	NTOPPPPP
mundefined undefined comma sandwich	NWOPNPPP
mundefined undefined comma shake	PRPPPPPP
mundefined undefined in sweet	LWMPPPPP
mundefined undefined on bread	NTOPPPPP
mundefined undefined on dish	KWOPPPPP
mundefined undefined on sweet	UONPOPPP
mundefined undefined stop dish	NVNPPOPP
mundefined undefined stop sauce	VKPPPPPP
mundefined undefined with sandwich	RQOPNPPP
mundefined undefined with soup	MVNPPPPP
mundefined undefined with spice	VKOPPPPP
mvegetable name  alcohol	P[LPJPPP
mvegetable name  bean	PWKPNPPP
mvegetable name  bread	QQKQSPPP
mvegetable name  cafe	QYNPHPPP
mvegetable name  cured	PVJPPPPP
mvegetable name  dish	QMMPVPPP
mvegetable name  egg	PSKPSPPP
mvegetable name  fat	NWLQMPPP
mvegetable name  fruit	NVLPPPPP
mvegetable name  grain	PXKOOPOP
mvegetable name  meat	NSLPTPPP
mvegetable name  nut	PYMPJPPP
mvegetable name  potato	UKNMVPPP
mvegetable name  sandwich	OKMPZPPP
mvegetable name  sauce	NZKQMPPP
mvegetable name  snack	UOMPPPPP
mvegetable name  spice	PZMPJPPP
mvegetable name  sweet	QSKPRPPP
mvegetable name  vegetable	OPOOUOOO
mvegetable name  yogurt	PZNPIPPP
mvegetable name and bean	PMNPUPPP
mvegetable name and bread	PVNPLPPP
mvegetable name and cheese	PKMPYPPP
mvegetable name and egg	PNNPTPPP
mvegetable name and fish	PTNPNPPP
mvegetable name and meat	PTOPMPPP
mvegetable name and sauce	OTMPPPPP
mvegetable name and soup	PKOPWPPP
mvegetable name and vegetable	NTMOUOOO
mvegetable name comma bean	PXLPMPPP
mvegetable name comma bread	PRRPMPPP
mvegetable name comma cheese	PVIPRPPP
mvegetable name comma dish	PSIPUPPP
mvegetable name comma fish	PULPPPPP
mvegetable name comma grain	PSNPPPPP
mvegetable name comma nut	PULPOPPP
mvegetable name comma sauce	PSKPTPPP
mvegetable name comma sweet	OWLPNPPP
mvegetable name madewith meat	PKUPPPPP
mvegetable name madewith sauce	PNUPMPPP
mvegetable name on bread	OKLPZPPP
mvegetable name stop sauce	PLPPUPPP
mvegetable name with bean	PVKPOPPP
mvegetable name with fat	NUKPSPPP
mvegetable name with sauce	OYIPPPPP
mvegetable name with vegetable	OLUPQOPP
mvegetable part  cheese	PLUPPPPP
mvegetable part  meat	PPLPTPPP
mvegetable part  nut	OOUOOPPP
mvegetable part  sauce	PLQPSPPP
mvegetable part  spice	OOUPNPPP
mvegetable part  vegetable	RKUPNPPP
mvegetable part and sauce	PKVPOPPP
mvegetable part comma meat	PLTPPPPP
mvegetable part comma vegetable	PLUPOPPP
myogurt name  cafe	QVOPKPPP
myogurt name  cereal	LVMSNPPP
myogurt name  nut	OVNPMPPP
myogurt name  sauce	QIOPWPPP
myogurt name  yogurt	OEUPWPPP
myogurt name with cereal	OVLPOPPP
myogurt name with fruit	OTNPOPPP
myogurt name with yogurt	PLTPQPPP
myogurt part  cereal	POVPKPPP
myogurt part  sweet	PPIPWPPP
myogurt part  yogurt	PPLPTPPP
myogurt part and yogurt	PKUPPPPP
nalcohol name 	NJZPPPOP
nalcohol name and	NONOXOOO
nalcohol name madewith	PNSPOPPP
nalcohol name with	SIVPOPPP
nalcohol part and	PIZPNPPP
nalcohol part comma	OKVPPPPP
nalcohol part with	PIWPPPPP
nbread name 	NIUOWPOP
nbread name comma	RLTPNPPP
ncafe name 	NFXOZONO
ncafe name comma	RKVPOPPP
ncafe name madewith	PJYPNPPP
ncafe name with	N?eOPOOO
ncafe part 	MKUPSPPP
ncafe part and	OIWPRPPP
ncereal name 	NNUPROOP
ncereal name comma	PLUPPPPP
ncereal name madewith	QKWPNPPP
ncereal name with	PF]PMPPP
ncereal part 	PKKPZPPP
ncereal part and	PJVPPPPP
ncereal part comma	PGZPPPPP
ncereal part line	PKVPPPPP
ncheese name 	OLSPTPPP
ncheese name comma	PNUPMPPP
ncured name and	PLNPVPPP
ndish name 	KBbTTNMN
ndish name and	NTNOSOOO
ndish name colon	NCdONOOO
ndish name comma	P>dPPPPP
ndish name in	LFTO[PPP
ndish name madewith	PFZPQPPP
ndish name stop	OMVOOPPP
ndish name with	MCdOOOOO
ndish part 	NC[QVOOO
ndish part and	O>fOPPOP
ndish part colon	PKVPPPPP
ndish part comma	N<kONOOO
ndish part in	QF[POPPP
ndish part line	PD]PPPPP
ndish part on	OHZPOPPP
ndish part stop	OVLPOPPP
ndish part with	OG_OMPPP
ndrink name 	KJ[OROOO
ndrink name and	OJOPYPPP
ndrink name comma	NKWPPPPP
ndrink name madewith	PLUPPPPP
ndrink name with	PF[PPPPP
ndrink part 	QOMNUPPP
ndrink part and	PIXPOPPP
ndrink part comma	PLTPPPPP
negg name 	OIXOSOOO
negg name comma	OORPQPPP
negg name madewith	PMVPNPPP
negg name with	OLXPNPPP
negg part 	OLSRPPPP
negg part and	PI\\PKPPP
negg part comma	PIXPPPPP
negg part in	OKWPOPPP
nfish name with	OKVPPPPP
nfish part 	PPVPJPPP
nfruit name 	SITPRPPP
nfruit part 	PNUPMPPP
nfruit part comma	PLTPPPPP
ngrain name 	QITPTPPP
ngrain name and	PWOPKPPP
ngrain part comma	POQPPPPP
nmeat name with	PKRPTPPP
nnut name 	PIOPYPPP
nnut name and	PLOPUPPP
npotato name 	PMMPWRMP
npotato name comma	PKVPNPPP
npotato name madewith	PMUPOPPP
npotato name with	PMOPTPPP
nsandwich name 	LG]SPOPO
nsandwich name and	OLOOXOPO
nsandwich name colon	SJVPNPPP
nsandwich name comma	SDYPQPPP
nsandwich name madewith	PIYPOPPP
nsandwich name on	OJXOROOO
nsandwich name on a	PPVPKPPP
nsandwich name with	P?fPNOPP
nsandwich part 	NJSNYOOO
nsandwich part and	OHYPQPPP
nsandwich part comma	OH\\PNPPP
nsandwich part in	PG\\PMPPP
nsandwich part line	PJWPPPPP
nsandwich part on	NF\`PNPPP
nsandwich part with	PH[POPPP
nsauce name and	OIOPZPPP
nsauce name comma	PKOPVPPP
nshake name 	PLTPRPOP
nshake name and	SLNPTPPP
nshake name madewith	PMVPMPPP
nshake name with	PGZPOPPP
nshake part comma	PJWPPPPP
nsnack name 	PJUOWOOO
nsnack name with	PVOPMPPP
nsoup name 	MK[RMOOO
nsoup name colon	PJXPOPPP
nsoup name comma	QNVPKPPP
nsoup name with	OD\`POPPP
nsoup part 	PIROWPPP
nsoup part and	OLVPPPPP
nsoup part comma	OKYPOPPP
nsoup part in	QLVPMPPP
nspice name 	PKOPVPPP
nsweet name 	OHWOXNNO
nsweet name and	NSOOSOOO
nsweet name colon	PIWPOPPP
nsweet name comma	OC]PRPPP
nsweet name in	OLQPVOPP
nsweet name madewith	PJZPMPPP
nsweet name with	OJZPOOOP
nsweet part 	PJVORPPP
nsweet part and	OKTPRPPP
nsweet part comma	PG[PPPPP
nsweet part in	MOVPNPPP
nvegetable name 	LG^OROOO
nvegetable name and	PLOPUPPP
nvegetable name colon	PLTPRPPP
nvegetable name comma	OLQPTPPP
nvegetable name with	OMWPOOPP
nvegetable part 	OKSPTPPP
nvegetable part comma	PGZPOPPP
nyogurt name 	MOSPSPOP
nyogurt name with	PKVPPPPP
nyogurt part 	QMRPPPPP`;
