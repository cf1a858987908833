// Only the C++ object is mocked, so these tests run nitro-sqlite's own connection registry and queue.
const mockNativeSqlite = { open: jest.fn(), executeAsync: jest.fn() };
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));

let database;

beforeEach(() => {
  jest.resetModules();
  jest.resetAllMocks();
  mockNativeSqlite.executeAsync.mockResolvedValue({ results: [] });
  database = require('./database').createDatabaseService();
});

test('passes the statement and its parameters to the driver', async () => {
  const connection = await database.open();
  await connection.execute('SELECT ?, ?', [435, null]);
  expect(mockNativeSqlite.executeAsync).toHaveBeenCalledWith(
    'dotworth.sqlite',
    'SELECT ?, ?',
    [435, null],
  );
});

test('returns the rows of a query', async () => {
  mockNativeSqlite.executeAsync.mockResolvedValue({
    results: [{ user_version: 1 }],
  });
  const connection = await database.open();
  expect(await connection.execute('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
});

test('rejects when the database cannot be opened', async () => {
  mockNativeSqlite.open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  await expect(database.open()).rejects.toThrow('unable to open database file');
});

test('opens on a retry after a failed open', async () => {
  mockNativeSqlite.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(database.open()).rejects.toThrow();
  const connection = await database.open();
  expect(await connection.execute('BEGIN')).toEqual([]);
});

test('reuses the connection when opened twice', async () => {
  expect(await database.open()).toBe(await database.open());
});

test('starts a statement only after the previous one has finished', async () => {
  const events = [];
  mockNativeSqlite.executeAsync.mockImplementation(async (_name, sql) => {
    events.push(`start ${sql}`);
    await new Promise(setImmediate);
    events.push(`end ${sql}`);
    return { results: [] };
  });
  const connection = await database.open();
  await Promise.all([
    connection.execute('BEGIN'),
    connection.execute('COMMIT'),
  ]);
  expect(events).toEqual([
    'start BEGIN',
    'end BEGIN',
    'start COMMIT',
    'end COMMIT',
  ]);
});

test('runs a ROLLBACK after a failed COMMIT', async () => {
  mockNativeSqlite.executeAsync.mockRejectedValueOnce(
    new Error('database or disk is full'),
  );
  const connection = await database.open();
  await expect(connection.execute('COMMIT')).rejects.toThrow(
    'database or disk is full',
  );
  expect(await connection.execute('ROLLBACK')).toEqual([]);
});
