import { membershipStateAt } from '@demilune/core/membership';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Store from 'lucide-react-native/icons/store';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { Button } from '@/shared/components/Button';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { reportUnexpected } from '@/shared/overlays';
import { space, useTheme } from '@/shared/theme';
import { Emblem } from '../components/Emblem';
import { PlanCard } from '../components/PlanCard';
import { StoreResultNotice } from '../components/StoreResultNotice';
import { UsesCard } from '../components/UsesCard';
import { useMembership } from '../hooks/useAllowance';
import { useIsPurchasePending } from '../hooks/useIsPurchasePending';
import {
  reconcileWithStore,
  restore,
  retryUnconfirmedReceipts,
  unconfirmedReceipts,
} from '../purchases';

// In any other state the store still holds a plan of hers, and a second one would charge her twice.
const STATES_THAT_CAN_SUBSCRIBE = ['free', 'expired', 'refunded', 'renewalDue'];

export function MembershipScreen({ navigation }) {
  const { t } = useTranslation('membership');
  const { colors } = useTheme();
  const { status, now } = useMembership();
  const state = membershipStateAt(status, now);
  const paid = unconfirmedReceipts.use().length > 0;
  const pending = useIsPurchasePending();
  const storeAction = useAsyncAction();
  const manageUrl = status?.entitlement?.manageUrl;

  useEffect(() => {
    reconcileWithStore().catch(reportUnexpected);
  }, []);

  return (
    <Screen title={t('page.title')}>
      {paid && (
        <Notice icon={ReceiptText} text={t('unconfirmed.body')}>
          <Button
            small
            label={t('actions.retry')}
            onPress={() => storeAction.run(retryUnconfirmedReceipts)}
          />
        </Notice>
      )}
      {pending && <Notice icon={Hourglass} text={t('pending.body')} />}
      <PlanCard art={<Emblem size={72} />}>
        {!paid && STATES_THAT_CAN_SUBSCRIBE.includes(state) && (
          <Button
            label={t('page.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
            style={{ marginTop: space.sm }}
          />
        )}
      </PlanCard>
      <UsesCard />
      <StoreResultNotice storeAction={storeAction} />
      <ListCard>
        {manageUrl && (
          <ListRow
            role="link"
            icon={Store}
            title={t('page.manage')}
            detail={t([`states.${state}.manage`, 'page.manageDetail'])}
            trailing={<ExternalLink size={18} color={colors.secondary} />}
            onPress={() => Linking.openURL(manageUrl)}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title={t('page.restore')}
          detail={t('page.restoreDetail')}
          trailing={
            Boolean(storeAction.busy) && <ActivityIndicator aria-hidden color={colors.accent} />
          }
          onPress={() => storeAction.run(restore)}
        />
      </ListCard>
    </Screen>
  );
}
