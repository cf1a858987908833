import type { TestServices } from './createTestContext';

/** Makes each statement that `shouldFail` accepts throw instead of running. Returns the function that stops this. */
export async function injectDatabaseFault(
  services: TestServices,
  shouldFail: (sql: string) => boolean,
) {
  const connection = await services.database.open();
  const { execute } = connection;
  connection.execute = async (sql, parameters) => {
    if (shouldFail(sql)) {
      throw new Error('Injected fault');
    }
    return execute(sql, parameters);
  };
  return () => {
    connection.execute = execute;
  };
}

/** Every row of every table. */
export function dumpTables({ sqlJsDatabase }: TestServices) {
  const [tables] = sqlJsDatabase.exec(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Object.fromEntries(
    (tables?.values ?? []).map(([name]) => [
      name,
      sqlJsDatabase.exec(`SELECT * FROM ${name}`)[0]?.values ?? [],
    ]),
  );
}
