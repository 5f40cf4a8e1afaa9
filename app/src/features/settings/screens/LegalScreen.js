import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/shared/components/Screen';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';

/** Privacy, Terms or Credits, by the name of its route. */
export function LegalScreen({ route }) {
  const { t } = useTranslation('settings');
  const email = Constants.expoConfig.extra.supportEmail;
  const { title, sections } = t(`legal.${route.name}`, { returnObjects: true, email });
  return (
    <Screen title={title} contentStyle={{ gap: space.lg, paddingTop: space.md }}>
      {sections.map(([heading, text]) => (
        <Stack key={heading} gap="xs">
          <Text variant="heading" role="heading" aria-level={2}>
            {heading}
          </Text>
          <Text color="secondary" selectable>
            {text}
          </Text>
        </Stack>
      ))}
    </Screen>
  );
}
