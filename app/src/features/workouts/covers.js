/** The move whose still stands for each routine. */
export const COVER_MOVES = {
  'desk-break': 'neckRelease',
  'morning-stretch': 'sunReach',
  'period-ease': 'childsPose',
  'back-comfort': 'catCow',
  'easy-flow': 'lowLunge',
  'evening-wind-down': 'downDog',
  'afternoon-lift': 'sideBend',
  'steady-core': 'birdDog',
  'quiet-cardio': 'punches',
  'strong-legs': 'squat',
  'whole-body-strength': 'plank',
  'morning-spark': 'jumpingJack',
  'feel-good-intervals': 'highKnees',
  'full-moon-circuit': 'reverseLunge',
};
