import { ChipChoice } from '@/shared/components/Chip';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { SWITCH_POSITIONS } from '../switches/positions.js';
import { useStandIns } from './useStandIns.js';

const TITLES = { model: 'Stand-in model', media: 'Photo store' };

export function SwitchSection({ uid }) {
  const [switches, change] = useStandIns(`/switches/${uid}`);
  return Object.entries(SWITCH_POSITIONS).map(([name, positions]) => (
    <Stack key={name} gap="sm">
      <SectionTitle title={TITLES[name]} />
      <ChipChoice
        label={TITLES[name]}
        options={positions.map((value) => ({ value, label: value }))}
        value={switches?.[name]}
        onChange={(position) => change({ [name]: position })}
      />
    </Stack>
  ));
}
