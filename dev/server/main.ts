import { DATABASE_URL } from './postgres';
import { runServer } from './runServer';

console.log(
  'Building the server, which takes a few minutes the first time. Until it is up, the app runs as it would offline.',
);

runServer({
  databaseUrl: DATABASE_URL,
  port: Number(process.env.PORT),
  modelProviderPort: Number(process.env.MODEL_PROVIDER_PORT),
})
  .catch((error: Error) => console.error(error.message))
  .finally(() =>
    console.log(
      'The server is not running, so the app runs as it would offline.',
    ),
  );
