import { aimOf, weightWhenTargetSet } from '@demilune/core/profile';
import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { openSheet } from '@/shared/overlays';
import { useToday } from '@/storage';
import { ExclusionsSheet } from './ExclusionsSheet';
import { Section } from './Section';

const goalOf = (profile) =>
  profile.targetWeightKg > weightWhenTargetSet(profile) ? 'gain' : aimOf(profile);

export function YouSection() {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const { profile, gentle } = useToday();
  const { displayName, heightCm, activity, exclusions } = profile;
  const about = [displayName, `${heightCm} cm`, t(`activityLevels.${activity}.label`)];
  return (
    <Section title={t('sections.you')}>
      <ListRow
        icon={UserRound}
        title={t('profile.title')}
        detail={about.filter(Boolean).join(' · ')}
        onPress={() => navigate('Profile')}
      />
      <ListRow
        icon={Target}
        color="friendly"
        title={t('goals.title')}
        detail={t(`goals.${gentle ? 'none' : goalOf(profile)}`)}
        onPress={() => navigate('Goals')}
      />
      <ListRow
        icon={Droplet}
        color="cycle"
        title={t('cycle.title')}
        detail={t(profile.cycleTracking ? 'cycle.on' : 'cycle.off')}
        onPress={() => navigate('CycleSettings')}
      />
      <ListRow
        icon={WheatOff}
        color="calories"
        title={t('profileFields.exclusions')}
        detail={
          exclusions.map((food) => t(`excludedFoods.${food}`)).join(', ') || t('noExclusions')
        }
        onPress={() => openSheet(ExclusionsSheet, { stored: exclusions })}
      />
    </Section>
  );
}
