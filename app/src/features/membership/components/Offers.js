import { savingOf } from '@demilune/core/membership';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Spinner } from '@/shared/components/Loaded';
import { NoticeButton, ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { restore } from '../purchases';
import { priceAndPeriod } from '../wording';
import { ManualEntryButton } from './ManualEntryButton';
import { LimitNotice } from './LimitNotice';
import { OfferCard } from './OfferCard';
import { PaywallHero } from './PaywallHero';
import { StoreResultNotice } from './StoreResultNotice';

/** The plans and Subscribe, which scrolls with them so that she sees both before she can pay. */
export function Offers({ shop: { offers, problem, retry }, storeAction, onBuy, ...visit }) {
  const { t } = useTranslation('membership');
  const navigation = useNavigation();
  const [plan, setPlan] = useState('month');
  const chosen = offers?.find((offer) => offer.plan === plan) ?? offers?.[0];
  const cost = chosen && priceAndPeriod(chosen);
  const quiet = { small: true, kind: 'quiet' };

  return (
    <Screen
      closes
      title={t('paywall.title')}
      footer={
        <Row wrap justify="center">
          <Button
            {...quiet}
            label={t('paywall.restore')}
            disabled={storeAction.busy}
            onPress={() => storeAction.run(restore)}
          />
          <Button
            {...quiet}
            label={t('paywall.termsLink')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            {...quiet}
            label={t('paywall.privacyLink')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      }
      contentStyle={{ paddingBottom: 0 }}
    >
      <PaywallHero />
      <LimitNotice canSubscribe {...visit} />
      {!offers && !problem && <Spinner />}
      <ProblemNotice problem={problem}>
        <NoticeButton label={t('actions.retry')} onPress={retry} />
      </ProblemNotice>
      {chosen && (
        <Stack gap="sm" role="radiogroup" aria-label={t('paywall.choosePlan')}>
          {offers.map((offer) => (
            <OfferCard
              key={offer.plan}
              offer={offer}
              saving={savingOf(offer, offers)}
              selected={offer === chosen}
              onPress={() => setPlan(offer.plan)}
            />
          ))}
        </Stack>
      )}
      <StoreResultNotice storeAction={storeAction} />
      {chosen && (
        <Button
          label={t('paywall.subscribe', cost)}
          disabled={storeAction.busy}
          onPress={() => onBuy(chosen.plan)}
        />
      )}
      {chosen && (
        <Text variant="small" color="secondary" align="center">
          {t('paywall.terms', cost)}
        </Text>
      )}
      <ManualEntryButton small purpose={visit.purpose} onAnswer={visit.onAnswer} />
    </Screen>
  );
}
