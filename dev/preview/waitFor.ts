const POLL_INTERVAL_MS = 50;

export function waitFor(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

export async function waitUntil(isDone: () => boolean): Promise<void> {
  while (!isDone()) {
    await waitFor(POLL_INTERVAL_MS);
  }
}
