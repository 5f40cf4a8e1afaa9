import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { Row } from '@/shared/components/Stack';
import { earlierStartActions } from '../actions';
import { useMissedTaps } from '../hooks/useMissedTaps';
import { openEarlierStart } from '../timeSheets';

/** For when she stopped eating before she thought to tap Start. */
export function EarlierStarts() {
  const { t } = useTranslation('fasting');
  const actions = earlierStartActions(useMissedTaps());
  return (
    <Row wrap justify="center">
      {actions.map((action) => (
        <Chip key={action.label} {...action} />
      ))}
      <Chip icon={History} label={t('earlier.pick')} onPress={openEarlierStart} />
    </Row>
  );
}
