import { DAY } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { TEST_AI_PROVIDER } from '@demilune/core/testing';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useSession } from '@/features/account';
import { askToUseAi } from '@/features/ai';
import { noBilling } from '@/services/billing/noBilling';
import { callFunction } from '@/services/functions';
import { useToday } from '@/storage';
import { openMembersLog, renderApp } from '@/testing/renderApp';
import { callWithAllowance } from '.';
import {
  buy,
  reconcileWithStore,
  retryUnconfirmedReceipts,
  unconfirmedReceipts,
} from './purchases';
import { currentAllowance, membershipStatus } from './status';

jest.mock('@/services/functions');

// Not the coming midnight, which may fall during the test.
const resetsAt = Date.now() + DAY;
const SPENT = {
  aiProvider: TEST_AI_PROVIDER,
  entitlement: { active: false },
  allowance: { subscriber: false, used: 3, resetsAt, freeSuggestionUsed: true },
};
const subscribedUntil = (expiresAt) => ({
  entitlement: { active: true, plan: 'month', state: 'renewing', expiresAt },
  allowance: { ...SPENT.allowance, subscriber: true },
});
const SUBSCRIBED = subscribedUntil(Date.now() + 30 * DAY);

const billing = {
  ...noBilling,
  getOffers: async () => [
    { plan: 'week', price: 500, currency: 'JPY', displayPrice: '¥500' },
    { plan: 'month', price: 1300, currency: 'JPY', displayPrice: '¥1,300' },
  ],
  purchase: async (plan) => ({ outcome: 'purchased', receipt: `paid by the ${plan}` }),
};

function serverAnswers(answers) {
  callFunction.mockReset().mockImplementation(async (name) => {
    const answer = answers[name] ?? new Problem('offline');
    if (answer instanceof Problem) throw answer;
    return answer;
  });
}

async function ask(purpose) {
  const answered = jest.fn();
  await act(async () => void askToUseAi({ purpose }).then(answered));
  return answered;
}

const press = async (name) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

beforeEach(() => serverAnswers({}));

it('asks for consent, sells her a plan at the store’s price, and lets her go on', async () => {
  await renderApp({ ports: { billing } });
  await act(() => membershipStatus.set(SPENT));

  const first = await ask('meal');
  await press('Type it instead');
  expect(first).toHaveBeenCalledWith('manual');
  expect(useToday.getState().profile.aiConsent).toBe(false);

  const second = await ask('meal');
  expect(screen.getAllByText(/run by Stand-in AI/)).not.toEqual([]);
  await press('Agree and continue');
  expect(await screen.findByText('Save 40%')).toBeOnTheScreen();
  serverAnswers({ confirmPurchase: SUBSCRIBED });
  await press('Subscribe for ¥1,300 a month');
  await press('Continue');
  expect(second).toHaveBeenCalledWith('granted');
  expect(currentAllowance().left).toBe(47);
});

it('says calmly that there is nothing to buy when no store is handed in', async () => {
  await renderApp({ profile: { aiConsent: true } });
  await act(() => membershipStatus.set(SPENT));
  const answers = [await ask('label'), await ask('suggestion')];
  expect(await screen.findByText('Membership isn’t available')).toBeOnTheScreen();
  await press('Close');
  for (const answered of answers) expect(answered).toHaveBeenCalledWith('declined');
});

it('keeps a paid receipt until the server has said yes or no to it', async () => {
  await openMembersLog({ ports: { billing } });
  await expect(buy('week')).rejects.toMatchObject({ kind: 'offline' });
  expect(unconfirmedReceipts.get()).toEqual(['paid by the week']);

  serverAnswers({ confirmPurchase: new Problem('receiptTaken') });
  await expect(retryUnconfirmedReceipts()).rejects.toMatchObject({ kind: 'receiptTaken' });
  expect(unconfirmedReceipts.get()).toEqual([]);
});

it('shows a receipt again when the server granted it but could not tell the store', async () => {
  const getEntitlement = async () => ({ active: true, receipt: 'approved later' });
  await openMembersLog({ ports: { billing: { getEntitlement } } });
  serverAnswers({ membership: SPENT, confirmPurchase: new Problem('storeUnavailable') });
  await expect(reconcileWithStore()).rejects.toMatchObject({ kind: 'storeUnavailable' });
  await expect(retryUnconfirmedReceipts()).rejects.toMatchObject({ kind: 'storeUnavailable' });
  expect(unconfirmedReceipts.get()).toEqual(['approved later']);

  serverAnswers({ confirmPurchase: SUBSCRIBED });
  await retryUnconfirmedReceipts();
  expect(unconfirmedReceipts.get()).toEqual([]);
});

it('finds a renewal that only the store knows of before showing her the Paywall', async () => {
  const getEntitlement = async () => ({ ...SUBSCRIBED.entitlement, receipt: 'renewed' });
  await openMembersLog({ profile: { aiConsent: true }, ports: { billing: { getEntitlement } } });
  const lapsed = { ...subscribedUntil(Date.now() - DAY), allowance: SPENT.allowance };
  await membershipStatus.set(lapsed);
  serverAnswers({ membership: lapsed, confirmPurchase: SUBSCRIBED });
  expect(await askToUseAi({ purpose: 'meal' })).toBe('granted');

  serverAnswers({ membership: SUBSCRIBED });
  await reconcileWithStore();
  expect(callFunction.mock.calls.map(([name]) => name)).toEqual(['membership']);
});

it('keeps the allowance of a refusal, but not for an account that has signed in since', async () => {
  await openMembersLog();
  serverAnswers({ fridgeRecipe: new Problem('freeLimit', { allowance: SPENT.allowance }) });
  const late = callWithAllowance('fridgeRecipe');
  useSession.setState({ uid: 'another' });
  await expect(late).rejects.toMatchObject({ kind: 'freeLimit' });
  expect(currentAllowance().left).toBe(3);

  await expect(callWithAllowance('fridgeRecipe')).rejects.toMatchObject({ kind: 'freeLimit' });
  expect(currentAllowance().left).toBe(0);
});
