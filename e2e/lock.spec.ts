import { expect, test } from './support/test';

const LOCK_TITLE = 'Dotworth is locked';

function getLockSwitch(app) {
  return app.page.getByRole('switch', { name: 'App lock' });
}

/** Passes the lock at launch, and has every later prompt cancelled. */
async function launchUnlocked(app) {
  await app.launch({ scenario: 'locked' });
  await app.getButton('New entry').waitFor();
  await app.setSwitches({ biometrics: 'cancelled' });
}

test('a locked launch offers nothing but unlocking', async ({ app, page }) => {
  await app.launch({ scenario: 'locked', biometrics: 'cancelled' });

  await expect(page.getByRole('main').getByRole('button')).toHaveText([
    'Unlock with Face ID',
  ]);
  await expect(app.getText(/€/)).toHaveCount(0);
});

test('the lock screen appears after two minutes in the background', async ({
  app,
}) => {
  await launchUnlocked(app);

  await app.suspendApp(120_000);

  await expect(app.getText(LOCK_TITLE)).toBeVisible();
});

test('an open sheet keeps its text through the lock and Back', async ({
  app,
}) => {
  await launchUnlocked(app);
  await app.pressButton('New entry');
  await app.getField('Note').fill('Birthday present');

  await app.suspendApp(60_000);
  await app.getText(LOCK_TITLE).waitFor();
  await app.pressBack();

  await expect(app.getText(LOCK_TITLE)).toBeVisible();
  await expect(app.getField('Note')).toHaveCount(0);
  await app.setSwitches({ biometrics: 'success' });
  await app.pressButton('Unlock with Face ID');
  await expect(app.getField('Note')).toHaveValue('Birthday present');
});

test('a field under the lock cannot hold the focus', async ({ app, page }) => {
  await launchUnlocked(app);
  await app.pressButton('New entry');
  const noteField = page.getByLabel('Note', { exact: true });
  await noteField.focus();

  await app.suspendApp(60_000);
  await expect(noteField).not.toBeFocused();

  await noteField.focus();
  await expect(noteField).not.toBeFocused();
});

test('the lock that is turned on in Settings applies at the next launch', async ({
  app,
}) => {
  await app.launch({ scenario: 'empty' });
  await app.pressButton('Settings');

  await getLockSwitch(app).click();
  await expect(getLockSwitch(app)).toBeChecked();
  await app.launch({ scenario: 'empty', biometrics: 'cancelled' });

  await expect(app.getText(LOCK_TITLE)).toBeVisible();
});

test('a failed scan does not turn the lock off', async ({ app }) => {
  await launchUnlocked(app);
  await app.pressButton('Settings');
  await app.setSwitches({ biometrics: 'failed' });

  await getLockSwitch(app).click();

  await expect(app.getText(/couldn’t confirm it’s you/)).toBeVisible();
  await expect(getLockSwitch(app)).toBeChecked();
});

test('without biometrics the switch is disabled and says why', async ({
  app,
}) => {
  await app.launch({ scenario: 'empty', biometrics: 'passcodeOnly' });

  await app.pressButton('Settings');

  await expect(getLockSwitch(app)).toBeDisabled();
  await expect(app.getText(/set up face or fingerprint/)).toBeVisible();
});

for (const biometrics of ['passcodeOnly', 'noScreenLock'] as const) {
  test(`a lock that is on can be turned off with ${biometrics}`, async ({
    app,
  }) => {
    await app.launch({ scenario: 'locked', biometrics });
    await app.pressButton('Settings');

    await getLockSwitch(app).click();

    await expect(getLockSwitch(app)).not.toBeChecked();
  });
}
