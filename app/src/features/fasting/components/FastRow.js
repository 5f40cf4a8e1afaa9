import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDay } from '@/shared/copy';
import { useToday } from '@/storage';
import { openFastEditor } from '../timeSheets';
import { formatClocks, formatLength } from '../wording';

export function FastRow({ fast, onPress = openFastEditor }) {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  const outcome = (
    <Stack align="flex-end">
      {fast.end && (
        <Text variant="strong" maxFontSizeMultiplier={1.5}>
          {formatLength(fast)}
        </Text>
      )}
      <Text
        variant="small"
        color={fast.state === 'completed' ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={1.5}
      >
        {t(`history.${fast.state}`)}
      </Text>
    </Stack>
  );
  return (
    <ListRow
      title={formatDay(fast.date, today)}
      detail={formatClocks(fast)}
      trailing={outcome}
      onPress={() => onPress(fast)}
    />
  );
}
