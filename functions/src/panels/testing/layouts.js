// Invented panels in the layouts that packs use. Two or more spaces part one run of print from the
// next. `per100g` is kcal, protein, carbs and fat.

export const LAYOUTS = {
  'American, with its footnote': {
    per100g: [400, 10, 66.67, 10],
    servingGrams: 30,
    print: `
      Nutrition Facts
      About 8 servings per container
      Serving size          2/3 cup (30g)
      Amount per serving
      Calories                        120
                           % Daily Value*
      Total Fat 3g                     4%
        Saturated Fat 0.5g             3%
        Trans Fat Og
      Sodium 160mg                     7%
      Total Carbohydrate 20g           7%
        Dietary Fiber less than 1g     3%
        Total Sugars 12g
          Includes 10g Added Sugars   20%
      Protein 3g
                   Calories:  2,000  2,500
      Total Fat    Less than  65g    80g
      Total Carbohydrate      300g   375g
      Calories per gram:
      Fat 9 - Carbohydrate 4 - Protein 4`,
  },
  'American, with other carbohydrate': {
    per100g: [400, 8, 80, 6],
    servingGrams: 25,
    print: `
      Nutrition Facts
      Serving size 3/4 cup (25g)
      Amount per serving
      Calories 100
      Total Fat 1.5g                   2%
      Total Carbohydrate 20g           7%
        Dietary Fiber 1g               4%
        Sugars 9g
        Other Carbohydrate 10g
      Protein 2g`,
  },
  'American, per serving and per container': {
    per100g: [86.27, 3.53, 13.73, 1.96],
    servingGrams: 255,
    print: `
      2 servings per container
      Serving size              1 cup (255g)
                     Per serving   Per container
      Calories               220             440
                            %DV*            %DV*
      Total Fat      5g       6%   10g       13%
      Saturated Fat  2g      10%   4g        20%
      Sodium         240mg   10%   480mg     21%
      Total Carb.    35g     13%   70g       25%
      Dietary Fiber  6g      21%   12g       43%
      Protein        9g            18g`,
  },
  'American, in blocks side by side': {
    per100g: [500, 20, 40, 30],
    servingGrams: 40,
    print: `
      Nutrition        Amount/serving   %DV   Amount/serving    %DV
      Facts            Total Fat 12g    15%   Total Carb. 16g    6%
      Serving size       Sat. Fat 2g    10%     Fiber 3g        11%   Less than  65g  80g
      1 bar (40g)        Trans Fat 0g           Total Sugars 7g
      Calories  200    Cholesterol 0mg   0%   Protein 8g
      per serving      Sodium 90mg       4%`,
  },
  'American, in running text': {
    per100g: [357.14, 0, 85.71, 0],
    servingGrams: 14,
    print: `
      Nutrition Facts Servings: 12, Serv. size: 4 pieces
      (14g), Amount per serving: Calories 50, Total Fat
      0g (0% DV), Sodium 5mg (0% DV), Total Carb.
      12g (4% DV), Total Sugars 9g, Protein less
      than 1g, Iron (0% DV).`,
  },
  Canadian: {
    per100g: [52, 3.6, 4.8, 2],
    servingGrams: 250,
    print: `
      Nutrition Facts / Valeur nutritive
      Per 1 cup (250 mL)
      pour 1 tasse (250 mL)
      Calories 130                % Daily Value*
      Fat / Lipides 5 g                      7 %
        Saturated / saturés 3 g             16 %
      Carbohydrate / Glucides 12 g
        Sugars / Sucres 12 g                12 %
      Protein / Protéines 9 g`,
  },
  'British, with milk and reference columns': {
    per100g: [378, 7, 84, 0.9],
    servingGrams: 30,
    print: `
      Typical values       Per 100g   Per 30g serving   30g with 125ml   RI* for an
                                                        skimmed milk     average adult
      Energy               1604kJ     481kJ             730kJ            8400kJ
                           378kcal    113kcal           172kcal          2000kcal
      Fat                  0.9g       0.3g              2.5g             70g
      of which saturates   0.2g       Trace             1.4g             20g
      Carbohydrate         84g        25g               31g              260g
      of which sugars      8.0g       2.4g              8.4g             90g
      Fibre                3.0g       0.9g              0.9g
      Protein              7.0g       2.1g              6.4g             50g
      Salt                 1.1g       0.34g             0.50g            6g`,
  },
  'British, below its traffic lights': {
    per100g: [521, 5.3, 62.5, 27.1],
    servingGrams: 25,
    print: `
      Each 25g serving contains
      Energy    Fat     Sugars
      545kJ     6.8g    10g
      130kcal   10%     11%


      Typical values   per 100g   per bar
      Energy (kJ)      2178       545
      (kcal)           521        130
      Fat (g)          27.1       6.8
      Carbohydrate (g)  62.5      15.6
      Protein (g)      5.3        1.3
      Salt (g)         0.23       0.06`,
  },
  'British, in running text': {
    per100g: [42, 0, 10.6, 0],
    print: `
      NUTRITION Typical values per 100ml: Energy 180kJ/
      42kcal, Fat Trace (of which saturates 0g), Carbohydrate
      10.6g (of which sugars 10.6g), Protein <0.5g, Salt 0g.`,
  },
  'British, with a note that ends in "negligible"': {
    per100g: [19, 0, 4.6, 0],
    print: `
      Typical values per   100ml
      Energy               80kJ/19kcal
      Carbohydrate         4.6g
      of which sugars      4.6g
      Salt                 0.01g
      Fat, Saturates, Protein - negligible amount`,
  },
  'French, with a note in place of two rows': {
    per100g: [240, 0, 59, 0],
    print: `
      Préparée avec 50 g de fruits pour 100 g de produit fini.
      Valeurs nutritionnelles     pour 100 g
      Énergie              1020 kJ / 240 kcal
      Glucides                           59 g
      dont sucres                        59 g
      Contient des quantités négligeables de matières
      grasses, acides gras saturés, protéines et sel.`,
  },
  'French, in running text': {
    per100g: [286, 20, 0, 23],
    print: `
      Valeurs nutritionnelles moyennes pour 100 g :
      Énergie : 1 186 kJ / 286 kcal ; Matières grasses : 23 g dont
      acides gras saturés : 16 g ; Glucides : traces dont sucres :
      traces ; Protéines : 20 g ; Sel : 1,4 g.`,
  },
  'French, with its nutrients across the top': {
    per100g: [224, 11, 15, 13],
    servingGrams: 50,
    print: `
      Informations nutritionnelles
                  Énergie    Matières  dont acides   Glucides  Protéines  Sel
                             grasses   gras saturés
      pour 50 g   112 kcal   6,5 g     1,4 g         7,5 g     5,5 g      0,6 g
      pour 100 g  224 kcal   13 g      2,7 g         15 g      11 g       1,3 g`,
  },
  'French, beside its ingredients, with dots up to its figures': {
    per100g: [111, 6.2, 14, 2.9],
    print: `
      Semoule, eau, sirop de glucose, stabilisants     Valeurs énergétiques
      E450, E451, arômes naturels, huile, oignons,     moyennes pour               100 g
      protéines de blé réhydratées 16%, carottes       Énergie                     111 kcal
                                                       Matières grasses  000000    2,9 g
                                                       Glucides  00000000000000    14 g
                                                       Protéines  0000000000000    6,2 g`,
  },
  'German, dry and made up': {
    per100g: [352, 11, 58, 7.6],
    print: `
      Nährwerte               pro 100 ml    pro 100 g
                              zubereitet    unzubereitet
      Brennwert               140 kJ        1482 kJ
                              33 kcal       352 kcal
      Fett                    0,7 g         7,6 g
      - davon gesättigte
        Fettsäuren            0,4 g         4,1 g
      Kohlenhydrate           5,5 g         58 g
      - davon Zucker          1,1 g         12 g
      Eiweiß                  1,0 g         11 g
      Salz                    0,88 g        9,3 g`,
  },
  'Spanish and Italian, with names over two lines': {
    per100g: [467, 7.2, 69, 17],
    servingGrams: 25,
    print: `
      Valores medios / Valori medi   por 100 g          por ración (25 g)
      Valor energético / Energia     1961 kJ/467 kcal   490 kJ/117 kcal
      Grasas / Grassi                17 g               4,3 g
      de las cuales saturadas /
      di cui acidi grassi saturi     8,1 g              2,0 g
      Hidratos de carbono /
      Carboidrati                    69 g               17 g
      azúcares / zuccheri            22 g               5,5 g
      Proteínas / Proteine           7,2 g              1,8 g
      Sal / Sale                     0,6 g              0,15 g`,
  },
  'Dutch, sugar-free': {
    per100g: [236, 0, 98, 0],
    print: `
      Voedingswaarde per 100 g
      Energie               985 kJ / 236 kcal
      Vetten                              0 g
      Koolhydraten                       98 g
      waarvan suikers                     0 g
      waarvan polyolen                   98 g
      Eiwitten                            0 g
      Zout                                0 g`,
  },
  'Australian, in kJ alone': {
    per100g: [98.9, 5.1, 13.2, 2.8],
    servingGrams: 170,
    print: `
      NUTRITION INFORMATION
      Servings per package: 4    Serving size: 170g
                     Avg Qty       %DI*          Avg Qty
                     per serving   per serving   per 100g
      Energy         704kJ         8%            414kJ
      Protein        8.7g          17%           5.1g
      Fat, total     4.8g          7%            2.8g
      - saturated    3.1g          13%           1.8g
      Carbohydrate   22.4g         7%            13.2g
      - sugars       20.9g         23%           12.3g
      Sodium         99mg          4%            58mg`,
  },
  'Indian, with units beside the names': {
    per100g: [544, 6.4, 52.7, 34.2],
    servingGrams: 20,
    print: `
      Serve size: 20 g
      Nutrients            Per 100 g    %RDA per serve
      Energy (kcal)        544          5.4
      Protein (g)          6.4
      Carbohydrate (g)     52.7
      Total Sugars (g)     3.4
      Added Sugars (g)     2.1          0.8
      Total Fat (g)        34.2         10.2
      Saturated Fat (g)    14.9         13.5
      Trans Fat (g)        0.1          1.0
      Sodium (mg)          890          8.9`,
  },
  'Indian, with a column of units': {
    per100g: [547, 6.9, 49.6, 35.7],
    print: `
      Nutritional information      Per 100g
      Energy               kcal    547
      Protein              9       6.9
      Total Carbohydrate   9       49.6
      of which Sugars      g       4.1
      Total Fat            9       35.7
      Sodium               mg      942`,
  },
  'Chinese, per serving alone': {
    per100g: [501.25, 7.5, 60, 25.5],
    servingGrams: 40,
    print: `
      营养成分表
      项目         每份(40克)       营养素参考值%
      能量         839千焦(kJ)      10%
      蛋白质        3.0克(g)        5%
      脂肪         10.2克(g)       17%
      一反式脂肪酸    0克(g)
      碳水化合物      24.0克(g)       8%
      钠          180毫克(mg)      9%`,
  },
  Taiwanese: {
    per100g: [62.5, 3.2, 4.8, 3.4],
    servingGrams: 290,
    print: `
      每一份量290毫升
                 每份         每100毫升
      熱量         181大卡      62.5大卡
      蛋白質        9.3公克      3.2公克
      脂肪         9.9公克      3.4公克
      飽和脂肪       6.7公克      2.3公克
      碳水化合物      13.9公克     4.8公克
      糖          13.9公克     4.8公克`,
  },
};

const LETTER_WIDTH = 11;
const ROW_PITCH = 30;

/** The lines that OCR would find in some `print`, on a pack whose points are moved by `bend`. */
export const linesOf = (print, bend = (point) => point) =>
  print.split('\n').flatMap((row, down) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 0.99,
      height: 26,
      places: [...text].map((_, at) => (at + 0.5) / text.length),
      steps: [...text].flatMap((each) =>
        [each, ''].map((character) => [{ character, likelihood: 1 }]),
      ),
      path: [0, 0.25, 0.5, 0.75, 1].map((share) =>
        bend({ x: LETTER_WIDTH * (index + share * text.length), y: ROW_PITCH * down }),
      ),
    })),
  );
