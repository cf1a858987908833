import type { csvImport as english } from '../en/csvImport';

export const csvImport: typeof english = {};
