/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** The number of rows that long work handles between two frames. */
export const BATCH_SIZE = 2000;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
