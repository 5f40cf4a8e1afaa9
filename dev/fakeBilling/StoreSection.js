import { dateOf } from '@demilune/core/dates';
import { useEffect, useState } from 'react';
import { refreshMembership } from '@/features/membership';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { fireStoreEvent, setStore } from './askStore.js';
import { STORE_EVENTS, STORE_SWITCHES } from './controls.js';

const TITLES = {
  purchase: 'Test store: next purchase',
  shop: 'Test store: shop',
  shopper: 'Test store: who pays',
  events: 'Test store: events',
};

const summaryOf = ({ plan, nextPlan, state, paidUntil }) =>
  `By the ${plan}${nextPlan ? `, then the ${nextPlan}` : ''}: ${state}, paid until ${dateOf(paidUntil)}`;

export function StoreSection({ uid }) {
  const [store, show] = useState(null);
  useEffect(() => {
    setStore(uid).then(show, () => show(null));
  }, [uid]);

  async function fire(event) {
    show(await fireStoreEvent(uid, event));
    // The app refreshes on returning from the store, but the panel never leaves the app.
    await refreshMembership();
  }

  const optionsOf = (name) =>
    STORE_SWITCHES[name]?.map((value) => ({ value, label: value })) ?? [
      { value: uid, label: 'her own store account' },
      { value: 'shared', label: 'a shared one' },
    ];

  return (
    <>
      {Object.entries(TITLES).map(([name, title]) => (
        <Stack key={name} gap="sm">
          <SectionTitle title={title} />
          <ChipChoice
            label={title}
            options={optionsOf(name)}
            value={store?.[name]}
            onChange={async (position) => show(await setStore(uid, { [name]: position }))}
          />
        </Stack>
      ))}
      <Text variant="small" color="secondary">
        {store?.subscription ? summaryOf(store.subscription) : 'Nothing bought yet.'}
      </Text>
      <Row wrap>
        {Object.entries(STORE_EVENTS).map(([event, label]) => (
          <Chip
            key={event}
            label={label}
            disabled={!(event === 'approve' ? store?.pendingPlan : store?.subscription)}
            onPress={() => fire(event)}
          />
        ))}
      </Row>
    </>
  );
}
