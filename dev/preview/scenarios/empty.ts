/** A user who has finished onboarding and recorded nothing. */
export async function seedScenario(): Promise<void> {}
