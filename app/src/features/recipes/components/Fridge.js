import { namesExcludedFood } from '@demilune/core/tone';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAiProvider } from '@/features/ai';
import { AllowanceLine } from '@/features/membership';
import { useOnline } from '@/services/network';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { IconTile } from '@/shared/components/IconTile';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { showProblem, showUndo } from '@/shared/overlays';
import { space, useTheme, withAlpha } from '@/shared/theme';
import { useToday } from '@/storage';
import { useFridge } from '../hooks/useFridge';
import { ChipEntry } from './ChipEntry';
import { FridgeRequests } from './FridgeRequests';
import { LibraryMatches } from './LibraryMatches';

function ChosenChips({ chips, exclusions, onChange }) {
  const { t } = useTranslation('recipes');
  const { friendly } = useTheme().colors;
  const leftOut = chips.filter((chip) => namesExcludedFood(chip, exclusions));

  async function clear() {
    await onChange([]);
    showUndo(t('fridge.cleared'), () => onChange(chips));
  }

  return (
    <Card>
      <SectionTitle
        title={t('fridge.yours')}
        action={{ label: t('fridge.clear'), onPress: clear }}
      />
      <Row wrap>
        {chips.map((chip) => (
          <Chip
            key={chip}
            icon={X}
            label={chip}
            aria-label={t('fridge.remove', { chip })}
            onPress={() => onChange(chips.filter((other) => other !== chip))}
            style={{ backgroundColor: withAlpha(friendly), borderColor: withAlpha(friendly, 0.3) }}
          />
        ))}
      </Row>
      {leftOut.length > 0 && (
        <Text variant="small" color="secondary">
          {t('fridge.leftOut', { chips: leftOut.join(', ') })}
        </Text>
      )}
    </Card>
  );
}

export function Fridge() {
  const { t } = useTranslation('recipes');
  const online = useOnline();
  const hasModel = useAiProvider() !== null;
  const exclusions = useToday((today) => today.profile.exclusions);
  const { chips, setChips, entry, type, add, create, requests, chipProblem } = useFridge();
  const creating = requests.some(({ status }) => status === 'waiting');

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <Card glow="friendly">
        <Row gap="gap">
          <IconTile icon={Refrigerator} color="friendly" />
          <Stack fill>
            <Text variant="heading">{t('fridge.title')}</Text>
            <Text variant="small" color="secondary">
              {t('fridge.body')}
            </Text>
          </Stack>
        </Row>
        <ChipEntry
          entry={entry}
          chips={chips}
          onType={type}
          onAdd={(text) => add(text).catch(showProblem)}
        />
      </Card>
      {chips.length > 0 && (
        <ChosenChips chips={chips} exclusions={exclusions} onChange={setChips} />
      )}
      <FridgeRequests requests={requests} />
      {hasModel && online && (
        <>
          <ProblemNotice problem={chipProblem} />
          <Button
            icon={Sparkles}
            label={t(creating ? 'fridge.creating' : 'fridge.create')}
            disabled={creating}
            onPress={create}
          />
          <AllowanceLine />
        </>
      )}
      {hasModel && !online && <Notice icon={WifiOff} text={t('fridge.offline')} />}
      {chips.length > 0 && <LibraryMatches chips={chips} exclusions={exclusions} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.gap, paddingHorizontal: space.md, paddingBottom: space.lg },
});
