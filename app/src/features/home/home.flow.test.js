import { addDays, dateOf, HOUR, stampOf } from '@demilune/core/dates';
import { quickItem } from '@demilune/core/meals';
import { aFast, aMeal, aPeriod, aWeight } from '@demilune/core/testing';
import { act, screen, userEvent } from '@testing-library/react-native';
import { accountValue, log } from '@/storage';
import { renderApp } from '@/testing/renderApp';

it('opens on Home with no network, and offers both cameras under +', async () => {
  await renderApp();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Quick add' }));
  expect(screen.getByRole('button', { name: 'Meal camera' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ingredient scan' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

it('asks one thing at a time, the most pressing first', async () => {
  const daysAgo = (days) => addDays(dateOf(Date.now()), -days);
  const ANSWERS = ['Set the time I ate', 'Go easier today', 'Not now'];
  const answersShown = () => ANSWERS.filter((name) => screen.queryByRole('button', { name }));
  const press = (name) => userEvent.press(screen.getByRole('button', { name }));
  const forgotten = aFast(stampOf(Date.now() - 30 * HOUR));
  await renderApp({ profile: { cycleTracking: true } });
  await act(async () => {
    await log.add('weights', aWeight(daysAgo(0), 55));
    await log.add('periods', aPeriod(daysAgo(28), daysAgo(24)));
    await log.add('fasts', forgotten);
  });
  expect(answersShown()).toEqual(['Set the time I ate']);

  await act(() => log.remove('fasts', forgotten));
  expect(answersShown()).toEqual(['Go easier today']);
  await press('Go easier today');
  expect(await screen.findByText('14:10 today')).toBeOnTheScreen();

  await press('Not yet');
  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

it('lets an unread photo hold up other prompts for an hour at most', async () => {
  const request = {
    id: 'unread',
    purpose: 'label',
    ownsPhoto: true,
    opens: { screen: 'LabelCamera' },
  };
  const leaveUnread = (askedAt) =>
    act(() => accountValue('aiRequests').set([{ ...request, askedAt }]));
  await renderApp();
  await act(() => log.add('fasts', aFast(stampOf(Date.now() - 30 * HOUR))));

  await leaveUnread(Date.now());
  expect(await screen.findByText('Your label photo')).toBeOnTheScreen();
  await leaveUnread(Date.now() - 2 * HOUR);
  expect(screen.getByRole('button', { name: 'Set the time I ate' })).toBeOnTheScreen();
});

it.each([false, true])(
  'lists today’s meals, and protein unless hidden: %s',
  async (hideNumbers) => {
    await renderApp({ profile: { hideNumbers, proteinGoalG: 90 } });
    await act(() => log.add('meals', aMeal(stampOf(Date.now()), 460)));
    expect(await screen.findByRole('button', { name: /^Open Rice bowl/ })).toBeOnTheScreen();
    const figures = ['Protein 23 of 90 g', /460 kcal/].filter((text) => screen.queryByText(text));
    expect(figures).toHaveLength(hideNumbers ? 0 : 2);
  },
);

it('does not count calories alone as having no protein', async () => {
  await renderApp({ profile: { proteinGoalG: 90 } });
  const items = [quickItem({ name: 'Lunch out', kcal: 600 })];
  await act(() => log.add('meals', aMeal(stampOf(Date.now()), 0, { id: 'quick', items })));
  expect(screen.getByText('Protein – of 90 g')).toBeOnTheScreen();
  await act(() => log.add('meals', aMeal(stampOf(Date.now()), 460)));
  expect(screen.getByText('Protein 23+ of 90 g')).toBeOnTheScreen();
});

it('welcomes her back until she logs anything at all', async () => {
  await renderApp();
  const [onboarding] = await log.read('changes');
  await act(() => log.update('changes', onboarding, { date: addDays(onboarding.date, -4) }));
  expect(await screen.findByText(/^Welcome back/)).toBeOnTheScreen();
  await act(() => log.add('measurements', { createdAt: stampOf(Date.now()), waistCm: 70 }));
  expect(screen.queryByText(/^Welcome back/)).toBeNull();
});
