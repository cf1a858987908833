import type { ReactElement } from 'react';
import type { PreviewControls } from './controls';
import { SCENARIO_NAMES } from './scenario';
import { SWITCH_OPTIONS, type SwitchName } from './switches';

interface SelectProps {
  label: string;
  options: readonly string[];
  defaultValue: string;
  onChange(value: string): void;
}

export interface PanelProps {
  controls: PreviewControls;
  scenarioName: string;
}

const SWITCH_LABELS: Record<SwitchName, string> = {
  network: 'Network',
  api: 'API',
  billing: 'Billing',
  biometrics: 'Biometrics',
  microphone: 'Microphone',
  database: 'Database',
  screenReader: 'Screen reader',
  persistence: 'Persistence',
};

function Select({
  label,
  options,
  defaultValue,
  onChange,
}: SelectProps): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** Keeps a choice in the address, so that it also applies after a reload. */
function setUrlParameter(name: string, value: string): void {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  history.replaceState(null, '', url);
}

export function Panel({ controls, scenarioName }: PanelProps): ReactElement {
  return (
    <aside className="panel">
      <h1>Preview</h1>
      <Select
        label="Scenario"
        options={SCENARIO_NAMES}
        defaultValue={scenarioName}
        onChange={value => {
          setUrlParameter('scenario', value);
          location.reload();
        }}
      />
      {(Object.keys(SWITCH_OPTIONS) as SwitchName[]).map(name => (
        <Select
          key={name}
          label={SWITCH_LABELS[name]}
          options={SWITCH_OPTIONS[name]}
          defaultValue={controls.switches[name]}
          onChange={value => {
            setUrlParameter(name, value);
            controls.setSwitches({ [name]: value });
          }}
        />
      ))}
      <button onClick={() => controls.suspendApp(30_000)}>
        30 seconds in the background
      </button>
      <button onClick={() => controls.suspendApp(120_000)}>
        2 minutes in the background
      </button>
      <button onClick={controls.pressBack}>Android system key (Esc)</button>
      <button onClick={controls.resetScenario}>Reset this scenario</button>
    </aside>
  );
}
