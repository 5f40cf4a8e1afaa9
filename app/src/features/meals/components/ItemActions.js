import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Row } from '@/shared/components/Stack';

const ICONS = { swap: ArrowLeftRight, remove: Trash };

/** Closes an item's sheet with 'swap' or 'remove'. */
export function ItemActions({ close }) {
  const { t } = useTranslation('meals');
  return (
    <Row wrap>
      {Object.entries(ICONS).map(([action, icon]) => (
        <Button
          key={action}
          small
          kind="secondary"
          icon={icon}
          label={t(`amount.${action}`)}
          onPress={() => close(action)}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
