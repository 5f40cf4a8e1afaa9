export const suggestionCopy = {};
