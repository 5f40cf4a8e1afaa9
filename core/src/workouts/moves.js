/**
 * Each MET is an estimate from the nearest class in the Compendium of Physical Activities
 * (Ainsworth et al., 2011): stretching 2.3, and light, moderate and vigorous calisthenics
 * 2.8, 3.8 and 8.0. A move that falls between two classes takes a value between them.
 */
const ROWS = [
  [
    'breathe',
    'Easy breathing',
    1.3,
    'Let your shoulders drop. Breathe in slowly, and out for longer.',
  ],
  [
    'sunReach',
    'Reach and release',
    2.3,
    'Breathe in as your arms sweep up, and out as they float down.',
  ],
  ['sideBend', 'Side bend', 2.3, 'Reach up and over with your hips level, then change sides.'],
  [
    'neckRelease',
    'Neck release',
    1.8,
    'Tip one ear towards its shoulder. Pause, then ease across.',
  ],
  ['march', 'March on the spot', 3.5, 'Stand tall, lift each knee and let your arms swing.'],
  ['stepJack', 'Step jacks', 4, 'Tap one foot out as both arms rise, then the other foot.'],
  [
    'punches',
    'Shadow boxing',
    5,
    'Knees soft. Punch at shoulder height without locking your elbow.',
  ],
  [
    'jumpingJack',
    'Jumping jacks',
    8,
    'Land softly with springy knees. Step it out whenever you like.',
  ],
  ['highKnees', 'High knees', 8, 'Run lightly on the spot, knees rising towards hip height.'],
  [
    'mountainClimber',
    'Mountain climbers',
    7,
    'Shoulders over wrists. Draw one knee in, then the other.',
  ],
  ['squat', 'Squats', 5, 'Sit back as if to a chair, heels down and chest lifted.'],
  ['sumoSquat', 'Wide squats', 5, 'Feet wide, toes out. Sink straight down, knees following toes.'],
  [
    'reverseLunge',
    'Reverse lunges',
    4,
    'Step back and bend both knees. Rise through your front heel.',
  ],
  ['hipHinge', 'Good mornings', 3.5, 'Send your hips back with a long spine, then stand tall.'],
  ['calfRaise', 'Calf raises', 2.8, 'Rise onto the balls of your feet, pause, and lower slowly.'],
  [
    'gluteBridge',
    'Bridge',
    3.5,
    'Press through your heels until knees, hips and shoulders line up.',
  ],
  [
    'kneePushUp',
    'Knee push-ups',
    3.8,
    'Keep one line from head to knees. Lower slowly, then press away.',
  ],
  [
    'plank',
    'Forearm plank',
    3.8,
    'Elbows under shoulders, and keep breathing. Knees down is fine.',
  ],
  ['birdDog', 'Bird dog', 2.8, 'Reach one arm and the opposite leg long. Keep your hips level.'],
  ['deadBug', 'Dead bug', 2.8, 'Lower one arm and the opposite leg. Your back stays on the mat.'],
  ['catCow', 'Cat and cow', 2.3, 'Breathe in to dip your back, and out to round it.'],
  [
    'downDog',
    'Downward dog',
    2.5,
    'Lift your hips up and back. Bend your knees as much as you need.',
  ],
  ['lowLunge', 'Low lunge', 2.3, 'Back knee down. Ease your hips forward and reach up.'],
  [
    'quadStretch',
    'Thigh stretch',
    2.3,
    'Hold your ankle behind you, knees close. Use a wall if it helps.',
  ],
  [
    'childsPose',
    'Child’s pose',
    1.5,
    'Sit back to your heels, reach forward and let your head rest.',
  ],
  ['kneeHug', 'Knee hug', 1.5, 'Lie back and draw your knees in a little with each breath out.'],
];

export const MOVES = Object.fromEntries(
  ROWS.map(([id, name, met, cue]) => [id, { id, name, met, cue }]),
);
