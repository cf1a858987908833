export const smartEntry = {};
