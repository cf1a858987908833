import type { OperationContext } from '../../src/operations/context';
import { saveSettings } from '../../src/operations/settings';
import { startApp } from '../../src/operations/startApp';
import type { Services } from '../../src/services/services';

export const FRESH_INSTALL = 'freshInstall';

/** Each file in scenarios/ exports `seedScenario`, which fills the data of a user who has finished onboarding. */
const SCENARIOS = import.meta.glob<
  (context: OperationContext) => Promise<void>
>('./scenarios/*.ts', { eager: true, import: 'seedScenario' });

export const SCENARIO_NAMES = [
  FRESH_INSTALL,
  ...Object.keys(SCENARIOS).map(path =>
    path.slice('./scenarios/'.length, -'.ts'.length),
  ),
];

export async function installScenario(
  scenarioName: string,
  services: Services,
): Promise<void> {
  if (!SCENARIO_NAMES.includes(scenarioName)) {
    throw new Error(
      `scenario "${scenarioName}" is not one of ${SCENARIO_NAMES.join(', ')}`,
    );
  }
  if (scenarioName === FRESH_INSTALL) {
    return;
  }
  const result = await startApp(services);
  if (result.status === 'databaseFailure') {
    throw result.error;
  }
  await saveSettings(result.context, { isOnboarded: true });
  await SCENARIOS[`./scenarios/${scenarioName}.ts`](result.context);
}
