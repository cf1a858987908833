import type { rates as english } from '../en/rates';

export const rates: typeof english = {};
