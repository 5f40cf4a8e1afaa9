import { activityById } from '@demilune/core/workouts';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { openSheet } from '@/shared/overlays';
import { ACTIVITY_ICONS } from '../activityIcons';
import { useActivityChoices } from '../hooks/useActivityChoices';
import { ActivitySheet } from './ActivitySheet';

/** A chip for each activity, which opens it ready to save. In a sheet, it first calls `close`. */
export function ActivityShortcuts({ close }) {
  const { t } = useTranslation('workouts');
  const choices = useActivityChoices();

  function open(activity) {
    close?.();
    openSheet(ActivitySheet, { activity });
  }

  return (
    <Stack gap="sm">
      <SectionTitle title={t('activity.add')} />
      <ChipStrip>
        {choices.map((activity) => (
          <Chip
            key={activity.workoutId}
            icon={ACTIVITY_ICONS[activity.workoutId]}
            label={activityById(activity.workoutId).title}
            onPress={() => open(activity)}
          />
        ))}
      </ChipStrip>
    </Stack>
  );
}
