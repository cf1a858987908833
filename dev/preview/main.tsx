import './prepareRenderer';
import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createApiClient } from '../../src/services/api/apiClient';
import type { Services } from '../../src/services/services';
import { createSqlJsDatabaseService } from '../services/sqlJsDatabase';
import { createFaultAdapter } from './apiFaults';
import {
  createBrowserDatabaseService,
  loadSqlJsDatabase,
} from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserDevice } from './browserDevice';
import { createBrowserFileSystem } from './browserFileSystem';
import { createBrowserStorage } from './browserStorage';
import { createPreviewControls } from './controls';
import { loadScaledFonts } from './fontScale';
import { Panel } from './Panel';
import { Phone } from './Phone';
import { FRESH_INSTALL, installScenario } from './scenario';
import { observeShrinkableText } from './shrinkText';
import { readSwitches } from './switches';

const parameters = new URLSearchParams(location.search);
const scenarioName = parameters.get('scenario') ?? FRESH_INSTALL;
const switches = readSwitches(parameters);
const storage = createBrowserStorage(scenarioName);
const device = createBrowserDevice(
  storage,
  parameters.get('now') ?? new Date(),
);

const databaseFile = await storage.readDatabaseFile();
const [database] = await Promise.all([
  loadSqlJsDatabase(databaseFile),
  loadScaledFonts(Number(parameters.get('fontScale') ?? 1)),
]);

const services: Services = {
  ...device,
  api: createApiClient({
    baseUrl: import.meta.env.VITE_API_URL,
    appVersion: device.deviceInfo.getAppVersion(),
    adapter: createFaultAdapter(switches),
  }),
  database: createBrowserDatabaseService(database, storage, switches),
  datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
  fileSystem: createBrowserFileSystem(),
};

if (!databaseFile) {
  await installScenario(scenarioName, {
    ...services,
    database: createSqlJsDatabaseService(database),
  });
  await storage.writeDatabaseFile(database.export());
}
if (parameters.get('premium') === 'true') {
  await device.billing.purchase('yearly');
}

window.preview = createPreviewControls(device, switches, storage);
window.preview.setSwitches(switches);
window.addEventListener(
  'keyup',
  event => event.key === 'Escape' && window.preview.pressBack(),
);
observeShrinkableText();

createRoot(document.getElementById('root')!).render(
  <>
    <Phone>
      <App services={services} />
    </Phone>
    <Panel controls={window.preview} scenarioName={scenarioName} />
  </>,
);
