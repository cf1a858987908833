import { test } from '../support/screenshotTest';

async function openCategories(app, t) {
  await app.pressButton(t('settings.title'));
  await app.pressButton(t('categories.title'));
}

test('category list and form', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await openCategories(app, t);
  await captureScreen('categories');
  await app.pressButton(new RegExp(t('categories.groups.archived')));
  await captureScreen('categories-archived', { height: 900 });
  await app.pressButton(t('categories.newCategory'));
  await app.pressButton(t('categories.form.add'));
  await captureScreen('category-form-invalid');
  await app.getField(t('categories.form.name')).fill('Vehicles');
  await app.selectOption(t('categories.icons.car'));
  await captureScreen('category-form');
  await app.pressBack();
  await captureScreen('category-form-discard');
  await app.pressButton(t('common.discard.confirm'));
  await app.selectTab(t('common.expenses'));
  await app.pressButton(new RegExp(t('presets.expense-groceries')));
  await captureScreen('category-form-edit');
  await app.pressButton(t('categories.removal.open'));
  await captureScreen('category-removal');
});

test('category detail', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await openCategories(app, t);
  await app.pressButton(new RegExp(t('presets.asset-investments')));
  await captureScreen('category-detail');
  await app.selectTab(t('dashboard.ranges.all.name'));
  await captureScreen('category-detail-all');
  await app.pressButton(t('common.back'));
  await app.pressButton(/^Collectibles/);
  await captureScreen('category-detail-empty');
  await app.pressButton(t('categories.edit'));
  await app.pressButton(t('categories.removal.open'));
  await app.pressButton(t('categories.removal.archive'));
  await captureScreen('category-detail-archived');
});

test('category detail of a liability', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await app.pressButton(new RegExp(t('presets.liability-mortgages')));
  await captureScreen('category-detail-liability');
});

test('category detail with a missing rate', async ({
  app,
  t,
  captureScreen,
}) => {
  await app.launch({ scenario: 'twelveBalances', network: 'offline' });
  await app.pressButton(new RegExp(t('presets.asset-savings')));
  await captureScreen('category-detail-incomplete', { height: 1000 });
  await app.pressButton(t('snapshots.enterRate'));
  await captureScreen('category-detail-rate');
});

test('category detail with extreme content', async ({
  app,
  t,
  captureScreen,
}) => {
  await app.launch({ scenario: 'extremeSnapshots', fontScale: 1.3 });
  await openCategories(app, t);
  await captureScreen('categories-extreme');
  await app.pressButton(/^Unlisted/);
  await captureScreen('category-detail-extreme', { height: 900 });
});

for (const [state, database] of [
  ['loading', 'slowReads'],
  ['failure', 'failingReads'],
]) {
  test(`category list ${state}`, async ({ app, t, captureScreen }) => {
    await app.launch({ scenario: 'empty', database });
    await openCategories(app, t);
    await captureScreen(`categories-${state}`);
  });

  test(`category detail ${state}`, async ({ app, t, captureScreen }) => {
    await app.launch({ scenario: 'distantSnapshots' });
    const row = app.getButton(new RegExp(t('presets.asset-savings')));
    await row.waitFor();
    await app.setSwitches({ database });
    await row.click();
    await captureScreen(`category-detail-${state}`);
  });
}

test('category list with every category archived', async ({
  app,
  t,
  captureScreen,
}) => {
  await app.launch({ scenario: 'archivedCategories' });
  await openCategories(app, t);
  await captureScreen('categories-all-archived');
});
