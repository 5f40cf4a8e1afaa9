import { MeasurementsScreen } from './screens/MeasurementsScreen';
import { PeriodsScreen } from './screens/PeriodsScreen';
import { WaterScreen } from './screens/WaterScreen';
import { WeighInsScreen } from './screens/WeighInsScreen';

export const bodyRoutes = {
  WeighIns: () => WeighInsScreen,
  Measurements: () => MeasurementsScreen,
  Water: () => WaterScreen,
  Periods: () => PeriodsScreen,
};
