import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seedDemoLedger } from '../dev/demo/demoLedger';
import { createTestServices } from '../dev/testing/createTestContext';
import { injectDatabaseFault } from '../dev/testing/databaseFaults';
import { addExpense } from '../dev/testing/ledgerBuilders';
import {
  createOnboardedContext,
  emitLayoutEvents,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../dev/testing/renderApp';
import { SCHEMA_VERSION } from './database/migrations';

// A browser tolerates mistakes that crash a phone, such as a string outside Text.
describe('the native renderer', () => {
  let logError;

  async function expectScreen(text) {
    await flushUpdates();
    await emitLayoutEvents();
    expect(logError).not.toHaveBeenCalled();
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    // Android throws on path data that a browser skips.
    expect(
      screen.container
        .queryAll(({ props }) => /NaN|Infinity|undefined/.test(props.d ?? ''))
        .map(({ props }) => props.d),
    ).toEqual([]);
  }

  beforeEach(() => {
    logError = jest.spyOn(console, 'error');
  });

  afterEach(() => logError.mockRestore());

  test('shows onboarding and the empty Home', async () => {
    await renderApp(await createTestServices());

    await pressButton('Get started');
    await pressButton('Continue');
    await pressButton('Not now');

    await expectScreen('Add your first snapshot');
  });

  describe('on demo data', () => {
    beforeEach(async () => {
      const context = await createOnboardedContext();
      await seedDemoLedger(context);
      await context.services.billing.purchase('yearly');
      await renderApp(context.services);
    });

    test.each([
      ['Home', 'Trajectory'],
      ['Snapshots', /^Last updated/],
      ['Transactions', /Groceries/],
      ['Analytics', 'Income and expenses'],
    ])('shows the %s tab', async (tabName, text) => {
      await pressControl('tab', tabName);

      await expectScreen(text);
    });

    test('shows Insights', async () => {
      await pressControl('tab', 'Analytics');
      await pressControl('tab', 'Insights');

      await expectScreen(/^Generate/);
    });

    test('shows the entry sheet with an amount', async () => {
      await pressButton('New entry');
      await fireEvent.changeText(screen.getByLabelText('Amount'), '4.35');

      await expectScreen('Save expense');
    });

    test('shows smart entry', async () => {
      await pressButton('New entry');
      await pressControl('tab', 'Smart');

      await expectScreen('Parse');
    });

    test('shows the snapshot editor', async () => {
      await pressControl('tab', 'Snapshots');
      await pressButton('New snapshot');

      await expectScreen('Save snapshot');
    });

    test('shows a snapshot’s detail', async () => {
      await pressControl('tab', 'Snapshots');
      await fireEvent.press(screen.getAllByText('Nov')[0]);

      await expectScreen(/^What changed since/);
    });

    test.each([
      ['Categories', 'Real estate'],
      ['Export as CSV', /^Choose what to share/],
      ['Import from CSV', 'Bring your history'],
      [/^Back up and restore/, 'Back up now'],
      ['About Dotworth', 'What leaves your phone'],
    ])('shows %s from Settings', async (buttonName, text) => {
      await pressButton('Settings');
      await pressButton(buttonName);

      await expectScreen(text);
    });
  });
});

test('the launch screen shows until the database is open', async () => {
  const services = await createTestServices();
  services.database.open = () => new Promise(() => {});

  await renderApp(services);

  expect(screen.getByRole('img', { name: 'Dotworth' })).toBeOnTheScreen();
});

test('Retry opens the same records once the database can be read', async () => {
  const context = await createOnboardedContext();
  await addExpense(context, { note: 'Coffee' });
  const removeFault = await injectDatabaseFault(context.services, () => true);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await renderApp(context.services);

  removeFault();
  await pressButton('Retry');

  await pressControl('tab', 'Transactions');
  expect(screen.getByText('Coffee')).toBeOnTheScreen();
});

test('a store that does not open is reported', async () => {
  const { services } = await createOnboardedContext();
  services.sqlJsDatabase.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity'));
  await renderApp(services);

  await pressButton('Update Dotworth');

  expect(screen.getByText(/^The store didn’t open/)).toBeOnTheScreen();
});

test('a screen that throws leads back to Home', async () => {
  const { services } = await createOnboardedContext();
  await renderApp(services);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(services.appState, 'subscribe').mockImplementationOnce(() => {
    throw new Error('Injected fault');
  });
  await pressButton('Settings');

  await pressButton('Back to Home');

  expect(screen.getByText('Add your first snapshot')).toBeOnTheScreen();
});
