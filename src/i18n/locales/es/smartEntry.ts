import type { smartEntry as english } from '../en/smartEntry';

export const smartEntry: typeof english = {};
