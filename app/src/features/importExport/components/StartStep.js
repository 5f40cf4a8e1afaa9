import Archive from 'lucide-react-native/icons/archive';
import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Gauge from 'lucide-react-native/icons/gauge';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { IntroCard } from '@/shared/components/IntroCard';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import { openSheet } from '@/shared/overlays';
import { PastImports } from './PastImports';
import { WhenRestored } from './WhenRestored';

const ART = require('@lobehub/fluent-emoji-3d/assets/1f9f3.webp');
const SOURCES = {
  food: { icon: Utensils, color: 'calories' },
  fasting: { icon: Moon, color: 'accent' },
  cycle: { icon: Droplet, color: 'cycle' },
  scales: { icon: Gauge, color: 'friendly' },
  own: { icon: Archive, color: 'water' },
};

const HowToSheet = ({ title, how }) => (
  <Sheet title={title}>
    <Text color="secondary">{how}</Text>
  </Sheet>
);

export function StartStep({ flow: { problem, pick, undo }, ...screen }) {
  const { t } = useTranslation('importExport');
  const footer = (
    <WhenRestored>
      <ProblemNotice problem={problem} />
      <Button label={t('start.pick')} onPress={pick} />
    </WhenRestored>
  );
  return (
    <Screen footer={footer} {...screen}>
      <IntroCard glow="accent" art={ART} title={t('start.title')} body={t('start.body')} />
      <PastImports onUndo={undo} />
      <SectionTitle title={t('start.sources')} />
      <ListCard>
        {Object.entries(SOURCES).map(([name, look]) => {
          const { title, detail, how } = t(`sources.${name}`, { returnObjects: true });
          const explain = () => openSheet(HowToSheet, { title, how });
          return <ListRow key={name} {...look} title={title} detail={detail} onPress={explain} />;
        })}
      </ListCard>
    </Screen>
  );
}
