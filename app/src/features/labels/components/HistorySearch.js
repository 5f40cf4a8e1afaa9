import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipChoice } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { Stack } from '@/shared/components/Stack';
import { TextField } from '@/shared/components/TextField';
import { space } from '@/shared/theme';
import { VERDICT_LOOKS } from '../looks';

const FILTERS = ['all', ...Object.keys(VERDICT_LOOKS)];

export function HistorySearch({ search, onChange }) {
  const { t } = useTranslation('labels');
  return (
    <Stack gap="sm" style={styles.bar}>
      <TextField
        labelHidden
        label={t('history.search')}
        placeholder={t('history.searchExample')}
        icon={Search}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        value={search.query}
        onChangeText={(query) => onChange({ query })}
      />
      <ChipChoice
        as={ChipStrip}
        label={t('history.filter')}
        options={FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
        value={search.verdict}
        onChange={(verdict) => onChange({ verdict })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs, paddingHorizontal: space.md },
});
