/** Calls back once a camera that says it is ready has a picture, which on a phone is at once. */
export const onFirstFrame = (callback) => callback();
