import type { snapshots as english } from '../en/snapshots';

export const snapshots: typeof english = {};
