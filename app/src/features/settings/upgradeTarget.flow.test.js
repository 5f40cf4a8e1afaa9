import { waitFor } from '@testing-library/react-native';
import { log, useSyncStatus, useToday } from '@/storage';
import { storeMembersLog } from '@/testing/renderApp';
import { upgradeTarget } from './upgradeTarget';

it('lifts the deficit of a released account with a higher target, once it is restored', async () => {
  await storeMembersLog({ profile: { startWeightKg: 55, targetWeightKg: 58 } });
  const { budget } = useToday.getState();
  useSyncStatus.setState({ restoring: 0.5 });
  upgradeTarget();
  expect(await log.read('changes')).toHaveLength(1);

  useSyncStatus.setState({ restoring: null });
  await waitFor(() => expect(useToday.getState().budget).toBe(budget + 400));
  expect(await log.read('changes')).toMatchObject([{}, { profile: { targetSetAtKg: 55 } }]);
});
