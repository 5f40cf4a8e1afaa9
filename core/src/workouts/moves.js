import { METS } from './compendium.js';

/** A move's id, name, nearest Compendium code and cue. A resting pose counts as standing quietly. */
const ROWS = [
  [
    'breathe',
    'Easy breathing',
    '07040',
    'Let your shoulders drop. Breathe in slowly, and out for longer.',
  ],
  [
    'sunReach',
    'Reach and release',
    '02101',
    'Breathe in as your arms sweep up, and out as they float down.',
  ],
  ['sideBend', 'Side bend', '02101', 'Reach up and over with your hips level, then change sides.'],
  [
    'neckRelease',
    'Neck release',
    '02101',
    'Tip one ear towards its shoulder. Pause, then ease across.',
  ],
  ['march', 'March on the spot', '02030', 'Stand tall, lift each knee and let your arms swing.'],
  ['stepJack', 'Step jacks', '02005', 'Tap one foot out as both arms rise, then the other foot.'],
  [
    'punches',
    'Shadow boxing',
    '02005',
    'Knees soft. Punch at shoulder height without locking your elbow.',
  ],
  [
    'jumpingJack',
    'Jumping jacks',
    '02020',
    'Land softly with springy knees. Step it out whenever you like.',
  ],
  ['highKnees', 'High knees', '02020', 'Run lightly on the spot, knees rising towards hip height.'],
  [
    'mountainClimber',
    'Mountain climbers',
    '02020',
    'Shoulders over wrists. Draw one knee in, then the other.',
  ],
  ['squat', 'Squats', '02022', 'Sit back as if to a chair, heels down and chest lifted.'],
  [
    'sumoSquat',
    'Wide squats',
    '02022',
    'Feet wide, toes out. Sink straight down, knees following toes.',
  ],
  [
    'reverseLunge',
    'Reverse lunges',
    '02022',
    'Step back and bend both knees. Rise through your front heel.',
  ],
  ['hipHinge', 'Good mornings', '02030', 'Send your hips back with a long spine, then stand tall.'],
  [
    'calfRaise',
    'Calf raises',
    '02024',
    'Rise onto the balls of your feet, pause, and lower slowly.',
  ],
  [
    'gluteBridge',
    'Bridge',
    '02056',
    'Press through your heels until knees, hips and shoulders line up.',
  ],
  [
    'kneePushUp',
    'Knee push-ups',
    '02022',
    'Keep one line from head to knees. Lower slowly, then press away.',
  ],
  [
    'plank',
    'Forearm plank',
    '02024',
    'Elbows under shoulders, and keep breathing. Knees down is fine.',
  ],
  [
    'birdDog',
    'Bird dog',
    '02024',
    'Reach one arm and the opposite leg long. Keep your hips level.',
  ],
  [
    'deadBug',
    'Dead bug',
    '02024',
    'Lower one arm and the opposite leg. Your back stays on the mat.',
  ],
  ['catCow', 'Cat and cow', '02150', 'Breathe in to dip your back, and out to round it.'],
  [
    'downDog',
    'Downward dog',
    '02150',
    'Lift your hips up and back. Bend your knees as much as you need.',
  ],
  ['lowLunge', 'Low lunge', '02150', 'Back knee down. Ease your hips forward and reach up.'],
  [
    'quadStretch',
    'Thigh stretch',
    '02101',
    'Hold your ankle behind you, knees close. Use a wall if it helps.',
  ],
  [
    'childsPose',
    'Child’s pose',
    '07040',
    'Sit back to your heels, reach forward and let your head rest.',
  ],
  [
    'kneeHug',
    'Knee hug',
    '07040',
    'Lie back and draw your knees in a little with each breath out.',
  ],
];

export const MOVES = Object.fromEntries(
  ROWS.map(([id, name, code, cue]) => [id, { id, name, met: METS[code], cue }]),
);
