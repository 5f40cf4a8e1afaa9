import { minutesOf } from './energy.js';
import { circuit, flow, rest, step } from './steps.js';

/**
 * Tags say what a routine is (stretch, strength, core, cardio), what it spares her (quiet has no
 * jumps, standing needs no floor) and when it suits (morning, evening, desk, period, fasting).
 */
const PLANS = [
  {
    id: 'desk-break',
    title: 'Desk break',
    blurb: 'Loosen your neck, back and legs without changing clothes.',
    effort: 'gentle',
    tags: ['desk', 'stretch', 'standing', 'quiet', 'fasting'],
    steps: [
      step('breathe', 20),
      ...flow(40, ['neckRelease', 'sunReach', 'sideBend', 'march', 'hipHinge', 'calfRaise']),
      ...flow(20, ['quadStretch']),
    ],
  },
  {
    id: 'morning-stretch',
    title: 'Slow morning stretch',
    blurb: 'Start curled up on the mat and finish standing tall.',
    effort: 'gentle',
    tags: ['morning', 'stretch', 'quiet', 'fasting'],
    steps: [
      ...flow(60, ['childsPose', 'catCow']),
      ...flow(45, [
        'birdDog',
        'lowLunge',
        'downDog',
        'sunReach',
        'sideBend',
        'neckRelease',
        'breathe',
      ]),
    ],
  },
  {
    id: 'period-ease',
    title: 'Period ease',
    blurb: 'Soft, low shapes for your hips and lower back. Stay longer wherever it feels good.',
    effort: 'gentle',
    tags: ['period', 'stretch', 'quiet', 'fasting'],
    steps: [
      ...flow(60, ['breathe', 'sideBend', 'catCow', 'childsPose']),
      ...flow(45, ['lowLunge']),
      ...flow(90, ['catCow', 'childsPose', 'kneeHug']),
    ],
  },
  {
    id: 'back-comfort',
    title: 'Lower back comfort',
    blurb: 'A few minutes on the floor after a long sit or on a crampy day.',
    effort: 'gentle',
    tags: ['period', 'evening', 'stretch', 'quiet', 'fasting'],
    steps: [
      ...flow(60, ['catCow', 'birdDog']),
      step('childsPose', 90),
      step('gluteBridge', 60),
      step('kneeHug', 90),
    ],
  },
  {
    id: 'easy-flow',
    title: 'Light and easy flow',
    blurb:
      'Unhurried movement that suits a fast. Keep water near, and stop if you feel light-headed.',
    effort: 'gentle',
    tags: ['fasting', 'stretch', 'quiet'],
    steps: [
      step('breathe', 30),
      ...flow(60, ['neckRelease', 'sunReach', 'march', 'sideBend', 'catCow', 'birdDog']),
      ...flow(45, ['lowLunge']),
      ...flow(60, ['childsPose', 'kneeHug']),
    ],
  },
  {
    id: 'evening-wind-down',
    title: 'Evening wind-down',
    blurb: 'Dim the lights. Each stretch is slower and closer to the floor than the last.',
    effort: 'gentle',
    tags: ['evening', 'stretch', 'quiet', 'period', 'fasting'],
    steps: [
      ...flow(60, ['breathe', 'neckRelease', 'sunReach', 'sideBend', 'downDog', 'lowLunge']),
      ...flow(100, ['catCow', 'childsPose', 'kneeHug']),
    ],
  },
  {
    id: 'afternoon-lift',
    title: 'Afternoon pick-me-up',
    blurb: 'On your feet and wide awake, in the space beside your desk.',
    effort: 'moderate',
    tags: ['desk', 'cardio', 'standing', 'quiet'],
    steps: [
      ...flow(35, ['march', 'sunReach']),
      ...circuit({ rounds: 2, on: 35, off: 10, between: 20 }, ['squat', 'punches', 'stepJack']),
      ...flow(40, ['sideBend', 'breathe']),
    ],
  },
  {
    id: 'steady-core',
    title: 'Steady core',
    blurb: 'Slow, controlled mat work that supports your back.',
    effort: 'moderate',
    tags: ['core', 'strength', 'quiet'],
    steps: [
      ...flow(40, ['catCow', 'downDog']),
      ...circuit({ rounds: 2, on: 40, off: 15, between: 30 }, [
        'birdDog',
        'plank',
        'deadBug',
        'gluteBridge',
      ]),
      ...flow(40, ['kneeHug', 'childsPose']),
    ],
  },
  {
    id: 'quiet-cardio',
    title: 'Quiet cardio',
    blurb: 'Lift your pulse with no jumps. The neighbours will never know.',
    effort: 'moderate',
    tags: ['cardio', 'standing', 'quiet'],
    steps: [
      ...flow(45, ['march', 'sunReach']),
      ...circuit({ rounds: 3, on: 45, off: 10, between: 30 }, [
        'stepJack',
        'punches',
        'sumoSquat',
        'march',
      ]),
      ...flow(30, ['sideBend', 'quadStretch', 'breathe']),
    ],
  },
  {
    id: 'strong-legs',
    title: 'Strong legs',
    blurb: 'Three rounds for stairs, hills and long days on your feet.',
    effort: 'moderate',
    tags: ['strength', 'quiet'],
    steps: [
      ...flow(40, ['march', 'hipHinge', 'stepJack']),
      rest(15),
      ...circuit({ rounds: 3, on: 35, off: 15, between: 45 }, [
        'squat',
        'reverseLunge',
        'calfRaise',
        'sumoSquat',
        'gluteBridge',
      ]),
      step('kneeHug', 45),
      ...flow(30, ['lowLunge', 'quadStretch']),
    ],
  },
  {
    id: 'whole-body-strength',
    title: 'Whole-body strength',
    blurb: 'Legs, arms, back and core at an even pace, with time to stretch after.',
    effort: 'moderate',
    tags: ['strength', 'core', 'quiet'],
    steps: [
      ...flow(45, ['march', 'sunReach', 'sideBend', 'stepJack']),
      rest(20),
      ...circuit({ rounds: 3, on: 40, off: 20, between: 50 }, [
        'squat',
        'hipHinge',
        'reverseLunge',
        'kneePushUp',
        'gluteBridge',
        'deadBug',
        'plank',
      ]),
      ...flow(35, ['downDog', 'lowLunge', 'childsPose']),
      step('kneeHug', 40),
    ],
  },
  {
    id: 'morning-spark',
    title: 'Morning spark',
    blurb: 'Two quick rounds before the shower.',
    effort: 'brisk',
    tags: ['morning', 'cardio', 'standing'],
    steps: [
      ...flow(30, ['sunReach', 'march', 'stepJack']),
      ...circuit({ rounds: 2, on: 30, off: 10, between: 30 }, [
        'jumpingJack',
        'squat',
        'highKnees',
        'punches',
      ]),
      ...flow(30, ['march', 'quadStretch', 'breathe']),
    ],
  },
  {
    id: 'feel-good-intervals',
    title: 'Feel-good intervals',
    blurb: 'Short bursts and proper rests. Put on something loud.',
    effort: 'brisk',
    tags: ['cardio'],
    steps: [
      ...flow(40, ['march', 'hipHinge', 'stepJack']),
      ...circuit({ rounds: 3, on: 30, off: 20, between: 45 }, [
        'jumpingJack',
        'punches',
        'highKnees',
        'mountainClimber',
      ]),
      ...flow(30, ['march', 'sideBend', 'quadStretch', 'breathe']),
    ],
  },
  {
    id: 'full-moon-circuit',
    title: 'Full moon circuit',
    blurb: 'Strength and cardio by turns, for days when you have energy to spare.',
    effort: 'brisk',
    tags: ['strength', 'cardio'],
    steps: [
      ...flow(45, ['march', 'sunReach', 'hipHinge', 'stepJack']),
      ...circuit({ rounds: 3, on: 35, off: 20, between: 50 }, [
        'squat',
        'jumpingJack',
        'reverseLunge',
        'highKnees',
        'kneePushUp',
        'mountainClimber',
      ]),
      ...flow(30, ['march', 'quadStretch', 'lowLunge']),
      step('childsPose', 35),
    ],
  },
];

export const ROUTINES = PLANS.map((plan) => ({ ...plan, minutes: minutesOf(plan.steps) }));

export const routineById = (id) => ROUTINES.find((routine) => routine.id === id);
