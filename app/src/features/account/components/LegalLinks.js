import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { size, space } from '@/shared/theme';

const PAGES = { Terms: 'signIn.terms', Privacy: 'signIn.privacy' };

export function LegalLinks() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Stack align="center">
      <Text variant="small" color="secondary" align="center">
        {t('signIn.agreement')}
      </Text>
      <Row>
        {Object.entries(PAGES).map(([route, label]) => (
          <Touchable
            key={route}
            role="link"
            onPress={() => navigation.navigate(route)}
            style={styles.link}
          >
            <Text variant="smallStrong" style={styles.underlined}>
              {t(label)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touch, padding: space.sm },
  underlined: { textDecorationLine: 'underline' },
});
