import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { useToday } from '@/storage';
import { useNextLowDay } from '../hooks/useNextLowDay';
import { formatWindow } from '../wording';
import { FastButton } from './FastButton';
import { FastingRing, glowOf } from './FastingRing';
import { GentleCard } from './GentleCard';

const WAITING = ['fasting', 'window_closed'];

export function FastingCard() {
  const { t } = useTranslation('fasting');
  const navigation = useNavigation();
  const narrow = useIsNarrow();
  const { state, window } = useToday((today) => today.fasting);
  const plan = useToday((today) => today.plan);
  const changed = useToday((today) => today.plan !== today.settingsPlan.type);

  if (state === 'off') return <GentleCard />;
  return (
    <Card glow={glowOf(state)}>
      <Row gap={narrow ? 'gap' : 'md'}>
        <Touchable onPress={() => navigation.navigate('Fasting')}>
          <FastingRing size={narrow ? 128 : 148} />
        </Touchable>
        <Stack fill gap="sm">
          <Row>
            <Badge label={t(changed ? 'plan.eased' : 'plan.usual', { plan })} />
          </Row>
          {window ? (
            <Coming
              label={t(WAITING.includes(state) ? 'facts.nextWindow' : 'facts.window')}
              value={formatWindow(window)}
            />
          ) : (
            <NextLowDay />
          )}
          <FastButton small />
        </Stack>
      </Row>
    </Card>
  );
}

function NextLowDay() {
  const { t } = useTranslation('fasting');
  return <Coming label={t('facts.nextLowDay')} value={useNextLowDay()} />;
}

const Coming = ({ label, value }) => (
  <Stack accessible>
    <Text variant="small" color="secondary" maxFontSizeMultiplier={1.5}>
      {label}
    </Text>
    <Text variant="heading" maxFontSizeMultiplier={1.3}>
      {value}
    </Text>
  </Stack>
);
