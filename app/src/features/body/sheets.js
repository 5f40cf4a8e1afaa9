import { openSheet } from '@/shared/overlays';
import { MeasurementSheet } from './components/MeasurementSheet';
import { PeriodSheet } from './components/PeriodSheet';
import { WaterSheet } from './components/WaterSheet';
import { WeightSheet } from './components/WeightSheet';

// None returns its promise, so that a button does not wait for the sheet to close.
export const openWeightSheet = (props) => void openSheet(WeightSheet, props);
export const openWaterSheet = (props) => void openSheet(WaterSheet, props);
export const openPeriodSheet = (props) => void openSheet(PeriodSheet, props);
export const openMeasurementSheet = (props) => void openSheet(MeasurementSheet, props);
