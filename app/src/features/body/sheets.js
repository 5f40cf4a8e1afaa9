import { openSheet } from '../../shared/overlays';

// None gives its promise back, so that a button does not wait for the sheet to close.
const opener = (load) => (props) => void openSheet(load(), props);

export const openWeightSheet = opener(() => require('./components/WeightSheet').WeightSheet);
export const openWaterSheet = opener(() => require('./components/WaterSheet').WaterSheet);
export const openPeriodSheet = opener(() => require('./components/PeriodSheet').PeriodSheet);
export const openMeasurementSheet = opener(
  () => require('./components/MeasurementSheet').MeasurementSheet,
);
