export const bodyTab = () => require('./screens/BodyScreen').BodyScreen;

export const bodyRoutes = {
  WeighIns: () => require('./screens/WeighInsScreen').WeighInsScreen,
  Measurements: () => require('./screens/MeasurementsScreen').MeasurementsScreen,
  Water: () => require('./screens/WaterScreen').WaterScreen,
  Periods: () => require('./screens/PeriodsScreen').PeriodsScreen,
};
