import { nanoid } from '@reduxjs/toolkit';

const launchId = nanoid(12);
let idCount = 0;

/** Ids made in one launch sort in order of creation, which orders the rows that share a `createdAt`. */
export function createId(): string {
  idCount += 1;
  return launchId + idCount.toString(36).padStart(6, '0');
}
