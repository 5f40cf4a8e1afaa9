import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space, useTheme } from '@/shared/theme';

/** Every topic, led by the one that she came from. */
export function SourcesScreen({ route }) {
  const { t } = useTranslation('settings');
  const topics = t('legal.Sources.topics', { returnObjects: true });
  const names = new Set([route.params?.topic ?? 'budget', ...Object.keys(topics)]);
  return (
    <Screen title={t('sources')} contentStyle={{ gap: space.lg, paddingTop: space.md }}>
      {[...names].map((name) => (
        <Topic key={name} {...topics[name]} />
      ))}
      <Text variant="small" color="secondary">
        {t('legal.Sources.note')}
      </Text>
    </Screen>
  );
}

function Topic({ title, text, links }) {
  const { colors } = useTheme();
  return (
    <Stack gap="sm">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="secondary">{text}</Text>
      <ListCard>
        {links.map(([name, publisher, address]) => (
          <ListRow
            key={address}
            role="link"
            title={name}
            detail={publisher}
            trailing={<ExternalLink size={18} color={colors.secondary} />}
            onPress={() => Linking.openURL(address)}
          />
        ))}
      </ListCard>
    </Stack>
  );
}
