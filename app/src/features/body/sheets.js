import { openSheet } from '@/shared/overlays';
import { DrinkSheet } from './components/DrinkSheet';
import { MeasurementSheet } from './components/MeasurementSheet';
import { PeriodSheet } from './components/PeriodSheet';
import { StartWeightSheet } from './components/StartWeightSheet';
import { WaterSheet } from './components/WaterSheet';
import { WeightSheet } from './components/WeightSheet';

// None returns its promise, so that a button does not wait for the sheet to close.
export const openWeightSheet = (props) =>
  void openSheet(props?.record?.isStart ? StartWeightSheet : WeightSheet, props);
export const openWaterSheet = (props) => void openSheet(WaterSheet, props);
export const openDrinkSheet = (props) => void openSheet(DrinkSheet, props);
export const openPeriodSheet = (props) => void openSheet(PeriodSheet, props);
export const openMeasurementSheet = (props) => void openSheet(MeasurementSheet, props);
