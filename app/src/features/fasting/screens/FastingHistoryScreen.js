import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { Segmented } from '@/shared/components/Segmented';
import { space } from '@/shared/theme';
import { AllFasts } from '../components/AllFasts';
import { MonthOfFasts } from '../components/MonthOfFasts';
import { useCountsHours } from '../hooks/useCountsHours';
import { openPastFast } from '../timeSheets';

const VIEWS = ['calendar', 'list'];

export function FastingHistoryScreen() {
  const { t } = useTranslation('fasting');
  const countsHours = useCountsHours();
  const [view, setView] = useState(VIEWS[0]);
  return (
    <Screen
      title={t('history.screen')}
      scrolls={false}
      action={
        countsHours && <IconButton icon={Plus} label={t('times.add')} onPress={openPastFast} />
      }
    >
      <View style={styles.views}>
        <Segmented
          label={t('history.screen')}
          options={VIEWS.map((value) => ({ value, label: t(`history.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' ? (
        <AllFasts />
      ) : (
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.month}>
          <MonthOfFasts />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.md, paddingVertical: space.xs },
  month: { gap: space.gap, padding: space.md, paddingTop: space.sm },
});
