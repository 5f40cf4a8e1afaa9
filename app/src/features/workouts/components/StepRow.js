import { ListRow } from '@/shared/components/ListRow';
import { radius } from '@/shared/theme';
import { formatSeconds } from '../formatSeconds';
import { MoveStill } from './MoveStill';

export const StepRow = ({ step: { moveId, mirrored, name, seconds }, detail }) => (
  <ListRow
    leading={
      <MoveStill
        moveId={moveId}
        mirrored={mirrored}
        style={{ width: 64, borderRadius: radius.sm }}
      />
    }
    title={name}
    detail={detail}
    value={formatSeconds(seconds)}
  />
);
