import { dropDatabase, getDatabaseUrl } from '../../dev/server/postgres';
import { runServer } from '../../dev/server/runServer';
import { API_PORT, MODEL_PROVIDER_PORT } from './addresses';

const databaseUrl = getDatabaseUrl(`dotworth_e2e_${process.pid}`);

runServer({
  databaseUrl,
  port: API_PORT,
  modelProviderPort: MODEL_PROVIDER_PORT,
}).then(async exitCode => {
  await dropDatabase(databaseUrl);
  process.exit(exitCode);
});
