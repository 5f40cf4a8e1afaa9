import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { openSheet } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { CycleCard } from '../components/CycleCard';
import { DaysAheadCard } from '../components/DaysAheadCard';
import { EasedNotice } from '../components/EasedNotice';
import { FastingPrompts } from '../components/FastingPrompts';
import { GentleCard } from '../components/GentleCard';
import { PlanSheet } from '../components/PlanSheet';
import { RecentFasts } from '../components/RecentFasts';
import { Tracker } from '../components/Tracker';
import { WeekCard } from '../components/WeekCard';
import { changedPlanName, planName } from '../wording';

const openPlan = () => openSheet(PlanSheet);

export function FastingScreen({ navigation }) {
  const { t } = useTranslation('fasting');
  const gentle = useToday((today) => today.gentle);
  const changedName = useToday(changedPlanName);
  const chosen = useToday((today) => today.settingsPlan.type);

  if (gentle)
    return (
      <Screen tab title={t('title')} eyebrow={t('gentle.eyebrow')}>
        <GentleCard />
        <FastingPrompts />
        <ListCard>
          <ListRow
            icon={Settings}
            title={t('gentle.settings')}
            detail={t('gentle.settingsDetail')}
            onPress={() => navigation.navigate('Settings')}
          />
        </ListCard>
        <RecentFasts />
        <SourcesLink topic="fasting" />
      </Screen>
    );
  return (
    <Screen
      tab
      title={t('title')}
      eyebrow={changedName ?? planName(chosen)}
      action={<IconButton icon={SlidersHorizontal} label={t('plan.change')} onPress={openPlan} />}
    >
      <Tracker />
      <EasedNotice />
      <FastingPrompts />
      <WeekCard />
      <DaysAheadCard />
      <CycleCard />
      <RecentFasts />
      <SectionTitle title={t('links.title')} style={{ marginTop: space.sm }} />
      <ListCard>
        <ListRow
          icon={SlidersHorizontal}
          title={t('plan.title')}
          detail={planName(chosen)}
          onPress={openPlan}
        />
        <ListRow
          icon={Bell}
          color="caution"
          title={t('links.reminders')}
          detail={t('links.remindersDetail')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon={LayoutGrid}
          color="water"
          title={t('links.widget')}
          detail={t('links.widgetDetail')}
          onPress={() => navigation.navigate('WidgetGuide')}
        />
      </ListCard>
      <SourcesLink topic="fasting" />
    </Screen>
  );
}
