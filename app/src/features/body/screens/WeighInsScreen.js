import Gauge from 'lucide-react-native/icons/gauge';
import { EntryList } from '../components/EntryList';
import { openWeightSheet } from '../sheets';

const describe = ({ kg }) => ({ value: `${kg.toFixed(1)} kg` });

export const WeighInsScreen = () => (
  <EntryList
    kind="weight"
    collection="weights"
    icon={Gauge}
    describe={describe}
    openSheet={openWeightSheet}
  />
);
