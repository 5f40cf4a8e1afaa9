import { MINUTE } from '@demilune/core/dates';
import { AppRegistry, NativeModules } from 'react-native';
import { setUpCopy } from '@/shared/copy';
import { palettes } from '@/shared/theme';
import app from '../../../../app.json';
import { widgetCopy } from '../copy';
import { exampleOf, EXAMPLES, january, nodesOf, wordsOf } from '../testing/examples';

const SIZES = {
  square: { width: 150, height: 170 },
  wide: { width: 330, height: 170 },
  strip: { width: 150, height: 70 },
  longStrip: { width: 330, height: 70 },
};

const BLANK = { headline: 'Hello', summary: 'Open Demilune' };
const REWORDED = {
  fasting: { summary: 'Fasting until 12:00 on Thursday' },
  fast_ended: { name: 'THU', summary: 'Fast ended on Thursday' },
  eating: { summary: 'Eating until 20:00 on Thursday' },
  closing_soon: {
    name: 'CLOSES · THU',
    headline: 'at 20:00',
    summary: 'Window closes at 20:00 on Thursday',
  },
  window_closed: {
    name: 'OPENS · FRI',
    headline: 'at 12:00',
    summary: 'Window opens at 12:00 on Friday',
  },
  before_day_off: { name: 'DAY OFF · FRI', headline: 'Eat as usual', summary: 'Day off on Friday' },
  day_off: { summary: 'Day off on Friday' },
  low_day: { summary: 'Low day on Thursday' },
  normal_day: { summary: 'Normal day on Friday' },
  off: BLANK,
  unknown: BLANK,
  signed_out: BLANK,
};
const STATIC_EXAMPLES = EXAMPLES.map((example) => ({ ...example, ...REWORDED[example.state] }));

const [, { widgets }] = app.expo.plugins.find(([name]) => name === 'react-native-android-widget');
const placed = { widgetName: widgets[0].name, widgetId: 7 };

// Only the library's native half is replaced, so the trees here are the ones that Android gets.
const launcher = {
  drawWidgetById: jest.fn(),
  getWidgetInfo: async (name) => (name === placed.widgetName ? [{ ...placed, ...SIZES.wide }] : []),
};
NativeModules.AndroidWidget = launcher;
const { homeScreen } = require('../homeScreen');

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
const lastDrawn = () => launcher.drawWidgetById.mock.lastCall[0];

async function wakeToDraw({ snapshot, now }, size) {
  jest.spyOn(Date, 'now').mockReturnValue(now);
  homeScreen.drawWhenAsked(async () => snapshot);
  const task = registerTask.mock.lastCall[1]();
  await task({ widgetAction: 'WIDGET_UPDATE', ...placed, ...size });
  return lastDrawn();
}

beforeAll(() => setUpCopy({ widgets: widgetCopy }));

describe.each(STATIC_EXAMPLES)('$state', (example) => {
  it.each(Object.keys(SIZES))('fills a %s in light and dark, and opens Fasting', async (size) => {
    const drawn = await wakeToDraw(example, SIZES[size]);
    for (const [scheme, { card }] of Object.entries(palettes)) {
      expect(wordsOf(drawn[scheme])).toContain(example.name);
      expect(wordsOf(drawn[scheme])).toContain(example.headline);
      expect(drawn[scheme].props).toMatchObject({
        backgroundColor: card,
        accessibilityLabel: example.summary,
        clickAction: 'OPEN_URI',
        clickActionData: { uri: 'demilune://fasting' },
      });
    }
    expect(JSON.stringify(drawn)).not.toMatch(/NaN|undefined|null/);
  });
});

it('works out its state as it draws, from a snapshot days old', async () => {
  const { snapshot } = exampleOf('eating');
  const { dark } = await wakeToDraw({ snapshot, now: january(9, '19:45') }, SIZES.square);
  expect(wordsOf(dark)).toBe('CLOSES · SAT | at 20:00');
  expect(JSON.stringify(dark)).toContain(palettes.dark.caution);
});

it('warns from the last draw before the final half hour, and no sooner', async () => {
  const { snapshot } = exampleOf('eating');
  const wordsAt = async (now) => wordsOf((await wakeToDraw({ snapshot, now }, SIZES.square)).dark);
  const oneDrawBefore = january(7, '19:30') - widgets[0].updatePeriodMillis;

  expect(await wordsAt(oneDrawBefore - MINUTE)).toBe(
    'EATING · THU | until 20:00 | Closing from 19:30',
  );
  expect(await wordsAt(oneDrawBefore)).toBe('CLOSES · THU | at 20:00');
  expect(await wordsAt(january(7, '19:59'))).toBe('CLOSES · THU | at 20:00');
  expect(await wordsAt(january(7, '20:00'))).toBe('OPENS · FRI | at 12:00');
});

it.each([
  ['fasting', january(7, '11:59'), 'FASTING · THU | until 12:00 | Then eat 12:00 – 20:00'],
  ['eating', january(7, '18:59'), 'EATING · THU | until 20:00 | Closing from 19:30'],
  ['closing_soon', january(7, '19:59'), 'WINDOW CLOSES · THU | at 20:00 | Window 12:00 – 20:00'],
  ['low_day', january(7, '23:59'), 'LOW DAY | Eat lightly | on Thursday'],
  ['normal_day', january(8, '23:59'), 'NORMAL DAY | Eat as usual | on Friday'],
])('names the time or day of %s, since its last picture outlives it', async (state, now, words) => {
  const { light } = await wakeToDraw({ ...exampleOf(state), now }, SIZES.wide);
  expect(wordsOf(light)).toBe(words);
});

it('redraws a placed widget on a change, with its ring as far round as her fast', async () => {
  const { snapshot, now } = exampleOf('fasting');
  jest.spyOn(Date, 'now').mockReturnValue(now);
  await homeScreen.show(snapshot);
  const { light } = lastDrawn();
  expect(wordsOf(light)).toBe('FASTING · THU | until 12:00 | Then eat 12:00 – 20:00');

  const { svgString } = nodesOf(light).find(({ type }) => type === 'SvgWidget').props;
  const [, filled, whole] = svgString.match(/dasharray="(\S+) (\S+)"/);
  expect(filled / whole).toBeCloseTo(12 / 16);
});

it('draws one picture for gentle mode and for nobody, since other apps can read it', async () => {
  const gentle = await wakeToDraw(exampleOf('off'), SIZES.wide);
  expect(await wakeToDraw(exampleOf('signed_out'), SIZES.wide)).toEqual(gentle);
});
