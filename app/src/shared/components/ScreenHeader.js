import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export function TabHeader({ title, eyebrow, action }) {
  return (
    <Row align="flex-end" style={styles.header}>
      <Stack fill>
        {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
        <Text variant="display" role="heading">
          {title}
        </Text>
      </Stack>
      {action}
    </Row>
  );
}

export function BackHeader({ title, action, closes, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={closes ? X : ChevronLeft}
        label={t(closes ? 'actions.close' : 'actions.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Stack fill>
        {title ? (
          <Text
            variant="heading"
            role="heading"
            align="center"
            maxFontSizeMultiplier={1.5}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
      </Stack>
      <Row style={styles.action}>{action}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm },
  action: { minWidth: size.touch },
});
