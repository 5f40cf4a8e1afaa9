/**
 * The METs that the app uses, by their code in the 2024 Adult Compendium of Physical Activities
 * (Herrmann et al.). They are quoted unaltered, so a move or an activity names a code, not a figure.
 */
export const METS = {
  '01015': 4.3, // Cycling, easy pace
  '01016': 7, // Cycling, moderate pace
  '01017': 9, // Cycling, vigorous pace
  '02005': 4.8, // Aerobics, low impact
  '02006': 8, // Aerobics, high impact
  '02020': 7.5, // Calisthenics, vigorous, such as jumping jacks
  '02022': 3.8, // Calisthenics, moderate, such as push-ups and lunges
  '02024': 2.8, // Calisthenics, light, such as the plank
  '02030': 3.5, // Calisthenics, light or moderate, such as back exercises
  '02032': 6, // Circuit of body-weight exercises
  '02050': 6, // Weights, vigorous
  '02054': 3.5, // Weights, several exercises
  '02056': 3, // Body-weight resistance exercises
  '02061': 5, // Gym, classes and weights in one visit
  '02101': 2.3, // Stretching, mild
  '02103': 1.8, // Pilates, traditional, on a mat
  '02105': 2.8, // Pilates, general
  '02150': 2.3, // Yoga, hatha
  '02160': 4, // Yoga, power
  '02185': 2.7, // Yoga, vinyasa
  '03010': 5, // Dance class
  '03012': 6.8, // Dance, vigorous
  '03040': 3, // Dance, slow
  '07040': 1.3, // Standing quietly
  12010: 6, // Jogging and walking by turns
  12020: 7.5, // Jogging
  12050: 9.3, // Running at 10 km/h
  15030: 5.5, // Badminton, social
  15535: 7.3, // Climbing, difficult
  15534: 8.8, // Bouldering
  15537: 5.8, // Climbing, easy to moderate
  15605: 9.5, // Football, competitive
  15610: 7, // Football, casual
  15660: 4, // Table tennis
  15690: 8, // Tennis, singles
  15710: 4, // Volleyball
  17080: 6, // Hiking, cross-country
  17081: 3.8, // Hiking, slowly
  17082: 5.3, // Hiking, at a normal pace
  17152: 2.8, // Walking, slow
  17190: 3.8, // Walking, moderate
  17200: 4.8, // Walking, brisk
  18240: 5.8, // Swimming lengths, slow
  18255: 4.8, // Swimming, recreational backstroke
  18290: 8, // Swimming, crawl at medium speed
};
