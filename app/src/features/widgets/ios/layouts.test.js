import { AppState } from 'react-native';
import { setUpCopy } from '@/shared/copy';
import { palettes } from '@/shared/theme';
import app from '../../../../app.json';
import { widgetCopy } from '../copy';
import { exampleOf, EXAMPLES, january, nodesOf, wordsOf } from '../testing/examples';
import { widgetKit } from '../testing/widgetKit';
import { loadWidgetRuntime } from '../testing/widgetRuntime';
import { showSnapshot } from './showSnapshot';

const [, { widgets }] = app.expo.plugins.find(([name]) => name === 'expo-widgets');
const [{ name: configuredName, ios }] = widgets;

let run;

beforeAll(() => {
  setUpCopy({ widgets: widgetCopy });
  AppState.currentState = 'active';
  run = loadWidgetRuntime();
}, 180_000);

async function show({ snapshot, now }) {
  jest.spyOn(Date, 'now').mockReturnValue(now);
  await showSnapshot(snapshot);
}

const draw = (widgetFamily, { colorScheme = 'dark', props = widgetKit.timeline[0].props } = {}) =>
  run(widgetKit.layouts[configuredName], props, {
    widgetFamily,
    colorScheme,
    widgetRenderingMode: widgetFamily.startsWith('system') ? 'fullColor' : 'vibrant',
  });

const countdownOf = (tree) =>
  nodesOf(tree).find(({ type, props }) => type === 'TextView' && props.countsDown)?.props
    .timerInterval.upper;

describe.each(EXAMPLES)('$state', (example) => {
  beforeEach(() => show(example));

  it.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])('fills %s', (family) => {
    const tree = draw(family);
    expect(wordsOf(tree)).toContain(example.name);
    expect(wordsOf(tree)).toContain(example.endsAt ? example.headline.slice(-5) : example.headline);
    expect(countdownOf(tree)).toBe(example.endsAt);
  });

  it('is said in a line by the smallest widgets', () => {
    expect(wordsOf(draw('accessoryInline'))).toBe(example.summary);
    expect(JSON.stringify(draw('accessoryCircular'))).toContain(example.summary);
  });

  it('opens Fasting from every size', () => {
    for (const family of ios.supportedFamilies)
      expect(draw(family).props.modifiers).toContainEqual({
        $type: 'widgetURL',
        url: 'demilune://fasting',
      });
  });

  it('has a timeline with no gap in its words, and nothing that iOS cannot store', () => {
    const text = JSON.stringify(widgetKit.timeline, (key, value) => value ?? null);
    expect(text).not.toMatch(/null|undefined|\{\{|· "/);
  });
});

it('follows light and dark, and leaves the colours of the Lock Screen to iOS', async () => {
  await show(exampleOf('closing_soon'));
  for (const [colorScheme, { card, caution }] of Object.entries(palettes)) {
    const drawn = JSON.stringify(draw('systemSmall', { colorScheme }));
    expect(drawn).toContain(card);
    expect(drawn).toContain(caution);
  }
  expect(JSON.stringify(draw('accessoryRectangular'))).not.toContain('#');
});

it('warns and turns over with the app closed', async () => {
  await show(exampleOf('eating'));
  const turns = widgetKit.timeline
    .slice(1, 3)
    .map(({ date, props }) => [date.getTime(), wordsOf(draw('systemMedium', { props }))]);
  expect(turns).toEqual([
    [january(7, '19:30'), 'CLOSING SOON · 16:8 | until 20:00 | Still time for a bite'],
    [january(7, '20:00'), 'WINDOW CLOSED · 16:8 | until 12:00 | Then eat 12:00 – 20:00'],
  ]);
});

it('draws the placeholder that iOS asks for with no props', () => {
  for (const family of ios.supportedFamilies)
    expect(draw(family, { props: {} }).props.systemName).toBe('moon');
});

it('counts down in the Live Activity, which says by itself when the goal is reached', async () => {
  await show(exampleOf('fasting'));
  const [{ props, staleDate }] = widgetKit.activities;
  const partsWhen = (isStale) => run(widgetKit.layouts.FastingActivity, props, { isStale });

  expect(staleDate.getTime()).toBe(january(7, '12:00'));
  expect(wordsOf(partsWhen(false).banner)).toBe('DEMILUNE | until 12:00');
  for (const part of ['banner', 'expandedBottom', 'compactTrailing']) {
    expect(countdownOf(partsWhen(false)[part])).toBe(january(7, '12:00'));
    expect(wordsOf(partsWhen(true)[part])).toContain('Time to eat');
  }
  expect(partsWhen(true).minimal.props.systemName).toBe('checkmark');
});
