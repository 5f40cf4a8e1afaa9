import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollToFocusedField } from '../hooks/useScrollToFocusedField';
import { SheetContext, titleIdOf } from '../overlays/sheets';
import { space } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** What a component shown by `openSheet` draws. While `edited`, dismissing it asks her first. */
export function Sheet({ title, caption, edited = false, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { id, dismiss, refit, setEdited } = use(SheetContext);
  const scroller = useScrollToFocusedField(refit);

  useEffect(() => setEdited(edited), [edited, setEdited]);

  return (
    <BottomSheetScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <Stack gap="md" style={[styles.content, { paddingBottom: insets.bottom + space.md }]}>
        <Row>
          <Stack fill>
            <Text id={titleIdOf(id)} variant="title" role="heading">
              {title}
            </Text>
            {caption}
          </Stack>
          <IconButton
            plain
            icon={X}
            label={t('actions.close')}
            onPress={dismiss}
            style={styles.close}
          />
        </Row>
        {children}
      </Stack>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-start' },
  content: { paddingHorizontal: space.md },
});
