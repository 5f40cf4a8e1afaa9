export const workoutCopy = {};
