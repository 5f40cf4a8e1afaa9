import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row } from './Stack';

/** A `ListRow` with an icon button beside it. One inside a pressable row would be hidden from a screen reader. */
export const RowWithAction = ({ action, ...row }) => (
  <Row gap="none">
    <ListRow trailing={false} style={styles.row} {...row} />
    <IconButton plain {...action} />
  </Row>
);

const styles = StyleSheet.create({ row: { flex: 1 } });
