export const cameraCopy = {};
