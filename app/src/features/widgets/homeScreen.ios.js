export const homeScreen = {
  show: (snapshot) => require('./ios/showSnapshot').showSnapshot(snapshot),
};
