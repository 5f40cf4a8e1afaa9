import { membershipStateAt } from '@demilune/core/membership';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Spinner } from '@/shared/components/Loaded';
import { Screen } from '@/shared/components/Screen';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { ManualEntryButton } from '../components/ManualEntryButton';
import { LimitNotice } from '../components/LimitNotice';
import { Offers } from '../components/Offers';
import { StoreResultNotice } from '../components/StoreResultNotice';
import { Welcome } from '../components/Welcome';
import { useMembership } from '../hooks/useAllowance';
import { useIsPurchasePending } from '../hooks/useIsPurchasePending';
import { useOffers } from '../hooks/useOffers';
import { resolvePaywall } from '../openPaywall';
import {
  buy,
  pendingSince,
  reconcileWithStore,
  retryUnconfirmedReceipts,
  unconfirmedReceipts,
} from '../purchases';
import { currentAllowance } from '../status';

/** Gives `leave(answer)`. The answer is passed on once the screen has gone, however she left it. */
function useLeave(navigation) {
  const chosen = useRef(null);
  useEffect(
    () => () =>
      resolvePaywall(chosen.current ?? (currentAllowance().subscriber ? 'granted' : 'declined')),
    [],
  );
  return (answer) => {
    if (chosen.current) return;
    chosen.current = answer;
    navigation.goBack();
  };
}

export function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation('membership');
  const { status, now, allowance } = useMembership();
  const state = membershipStateAt(status, now);
  const paid = unconfirmedReceipts.use().length > 0;
  const shop = useOffers();
  const storeAction = useAsyncAction();
  const pending = useIsPurchasePending();
  const leave = useLeave(navigation);
  const visit = { ...route.params, onAnswer: leave };

  const purchase = (plan) =>
    storeAction.run(async () => {
      const outcome = await buy(plan);
      return outcome === 'cancelled' ? outcome : null;
    });
  const check = () =>
    storeAction.run(async () => ((await reconcileWithStore()) ? null : 'stillPending'));

  if (allowance.subscriber) return <Welcome onContinue={() => leave('granted')} />;

  if (paid)
    return (
      <PaywallMessage name="unconfirmed" icon={ReceiptText} visit={visit}>
        <StoreResultNotice storeAction={storeAction} />
        {storeAction.busy ? (
          <Spinner />
        ) : (
          <Button
            label={t('actions.retry')}
            onPress={() => storeAction.run(retryUnconfirmedReceipts)}
          />
        )}
      </PaywallMessage>
    );

  if (pending)
    return (
      <PaywallMessage name="pending" icon={Hourglass} visit={visit}>
        <StoreResultNotice storeAction={storeAction} />
        <Button label={t('pending.check')} onPress={check} />
        <Button
          small
          kind="quiet"
          label={t('pending.declined')}
          onPress={() => storeAction.run(() => pendingSince.set(null))}
        />
      </PaywallMessage>
    );

  if (state === 'onHold' || state === 'paused')
    return (
      <PaywallMessage name={state} icon={CirclePause} visit={visit}>
        <LimitNotice {...visit} />
        <Button
          label={t('page.manage')}
          onPress={() => Linking.openURL(status.entitlement.manageUrl)}
        />
      </PaywallMessage>
    );

  if (shop.offers?.length === 0)
    return (
      <PaywallMessage
        name="noOffers"
        icon={Store}
        values={{ limit: allowance.limit }}
        visit={visit}
      >
        <LimitNotice {...visit} />
      </PaywallMessage>
    );

  return <Offers shop={shop} storeAction={storeAction} onBuy={purchase} {...visit} />;
}

/** The Paywall while there is nothing for her to buy. */
function PaywallMessage({ name, icon, values, visit, children }) {
  const { t } = useTranslation('membership');
  return (
    <Screen closes title={t('paywall.title')}>
      <EmptyState icon={icon} title={t(`${name}.title`)} body={t(`${name}.body`, values)} />
      {children}
      <ManualEntryButton purpose={visit.purpose} onAnswer={visit.onAnswer} />
    </Screen>
  );
}
