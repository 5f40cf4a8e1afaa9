/** The loop and the still of each move, drawn by app/scripts/clips. */
export const CLIPS = {
  breathe: {
    video: require('@assets/clips/breathe.mp4'),
    poster: require('@assets/clips/breathe.webp'),
  },
  sunReach: {
    video: require('@assets/clips/sunReach.mp4'),
    poster: require('@assets/clips/sunReach.webp'),
  },
  sideBend: {
    video: require('@assets/clips/sideBend.mp4'),
    poster: require('@assets/clips/sideBend.webp'),
  },
  neckRelease: {
    video: require('@assets/clips/neckRelease.mp4'),
    poster: require('@assets/clips/neckRelease.webp'),
  },
  march: {
    video: require('@assets/clips/march.mp4'),
    poster: require('@assets/clips/march.webp'),
  },
  stepJack: {
    video: require('@assets/clips/stepJack.mp4'),
    poster: require('@assets/clips/stepJack.webp'),
  },
  punches: {
    video: require('@assets/clips/punches.mp4'),
    poster: require('@assets/clips/punches.webp'),
  },
  jumpingJack: {
    video: require('@assets/clips/jumpingJack.mp4'),
    poster: require('@assets/clips/jumpingJack.webp'),
  },
  highKnees: {
    video: require('@assets/clips/highKnees.mp4'),
    poster: require('@assets/clips/highKnees.webp'),
  },
  mountainClimber: {
    video: require('@assets/clips/mountainClimber.mp4'),
    poster: require('@assets/clips/mountainClimber.webp'),
  },
  squat: {
    video: require('@assets/clips/squat.mp4'),
    poster: require('@assets/clips/squat.webp'),
  },
  sumoSquat: {
    video: require('@assets/clips/sumoSquat.mp4'),
    poster: require('@assets/clips/sumoSquat.webp'),
  },
  reverseLunge: {
    video: require('@assets/clips/reverseLunge.mp4'),
    poster: require('@assets/clips/reverseLunge.webp'),
  },
  hipHinge: {
    video: require('@assets/clips/hipHinge.mp4'),
    poster: require('@assets/clips/hipHinge.webp'),
  },
  calfRaise: {
    video: require('@assets/clips/calfRaise.mp4'),
    poster: require('@assets/clips/calfRaise.webp'),
  },
  gluteBridge: {
    video: require('@assets/clips/gluteBridge.mp4'),
    poster: require('@assets/clips/gluteBridge.webp'),
  },
  kneePushUp: {
    video: require('@assets/clips/kneePushUp.mp4'),
    poster: require('@assets/clips/kneePushUp.webp'),
  },
  plank: {
    video: require('@assets/clips/plank.mp4'),
    poster: require('@assets/clips/plank.webp'),
  },
  birdDog: {
    video: require('@assets/clips/birdDog.mp4'),
    poster: require('@assets/clips/birdDog.webp'),
  },
  deadBug: {
    video: require('@assets/clips/deadBug.mp4'),
    poster: require('@assets/clips/deadBug.webp'),
  },
  catCow: {
    video: require('@assets/clips/catCow.mp4'),
    poster: require('@assets/clips/catCow.webp'),
  },
  downDog: {
    video: require('@assets/clips/downDog.mp4'),
    poster: require('@assets/clips/downDog.webp'),
  },
  lowLunge: {
    video: require('@assets/clips/lowLunge.mp4'),
    poster: require('@assets/clips/lowLunge.webp'),
  },
  quadStretch: {
    video: require('@assets/clips/quadStretch.mp4'),
    poster: require('@assets/clips/quadStretch.webp'),
  },
  childsPose: {
    video: require('@assets/clips/childsPose.mp4'),
    poster: require('@assets/clips/childsPose.webp'),
  },
  kneeHug: {
    video: require('@assets/clips/kneeHug.mp4'),
    poster: require('@assets/clips/kneeHug.webp'),
  },
};
