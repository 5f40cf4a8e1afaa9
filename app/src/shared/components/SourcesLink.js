import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Opens the sources of a `topic`: budget, fasting, cycle, exercise or additives. */
export function SourcesLink({ topic }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Sources', { topic })}
      style={styles.link}
    >
      <BookOpen size={15} color={colors.secondary} />
      <Text variant="smallStrong" color="secondary">
        {t('sources')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touch,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
});
