/** Logs only the error's name: a driver's message can quote the amounts and notes of a statement. */
export function logFailure(operationName: string, error: unknown): void {
  console.warn(
    `${operationName} failed with ${error instanceof Error ? error.name : typeof error}`,
  );
}
