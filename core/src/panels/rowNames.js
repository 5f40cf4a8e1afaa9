/**
 * What a panel's rows are called, without spaces or accents. Packs often print several languages
 * in one row, so the table knows more than the six that it is tested on.
 */
export const ROW_NAMES = {
  energy: `energy energie energia energetique energetico energetica energetische brennwert calories
    calorias kalorien tenaga 能量 热量 熱量`,
  fat: `fat fats totalfat fattotal lipides lipidos matieresgrasses grasses graisses fett vet vetten
    grasas grasa grassi gorduras fedt rasva tuky tluszcz masti lemak 脂肪 脂質`,
  saturates: `saturates saturated satfat satures saturees gesattigte verzadigd saturadas saturados
    saturi 饱和 飽和 和脂肪`,
  otherFat: `trans unsaturated monounsaturate polyunsaturate insatures ungesattigte onverzadigd
    insaturadas insaturi fattyacid acidesgras fettsauren vetzuren acidigrassi acidosgrasos omega
    mufa pufa 反式 不饱和 不飽和`,
  carbs: `carbohydrate hydrate carb carbs totalcarb glucides kohlenhydrate koolhydraten hidratos decarbono
    carbohidratos carboidrati glucidos kolhydrat kulhydrat hiilihydraat sacharidy weglowodany
    ugljikohidrati karbohidrat 碳水 化合物 炭水化物`,
  sugars: 'sugar sugars sucres zucker suikers azucares zuccheri acucares cukry gula 糖',
  polyols: `polyols polyolen polioli polialcoholes sugaralcohol mehrwertigealkohole erythritol
    allulose 糖醇`,
  fibre:
    'fibre fibres fiber dietary dietaryfiber fibra ballaststoffe vezels 膳食 纤维 纖維 食物繊維',
  protein: `protein prot proteines proteinas eiweiss eiweib eiwit eiwitten bilkoviny bialko
    bjelancevine 蛋白 白质 白質`,
  alcohol: 'alcohol alcool alkohol',
  salt: 'salt sel salz zout sal sale',
  fatEnergy: 'fromfat fatcal',
  other: `sodium sodio natrium cholest colesterol potassium calcium iron vitamin starch
    amidon addedsugar includes netcarb othercarb soluble lactose 钠 鈉 钙 鈣 固醇`,
};
