export const bodyCopy = {};
