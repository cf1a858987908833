import { expect, test } from '../support/screenshotTest';

const FULL_LENGTH = { height: 1500 };

async function openList({ app, t }, options) {
  await app.launch(options);
  await app.selectTab(t('common.tabs.Snapshots'));
}

async function openEditor({ app, t }, options) {
  await openList({ app, t }, options);
  await app.pressButton(t('snapshots.new'));
}

function getAmountField({ app, t }, name) {
  return app.getField(t('snapshots.line.amount', { name }));
}

test('snapshot list and detail', async ({ app, t, captureScreen }) => {
  await openList({ app, t }, { scenario: 'demo' });
  await expect(app.getText('Car loan paid off')).toBeVisible();
  await expect(app.getText(t('common.incomplete'))).toHaveCount(0);
  await captureScreen('snapshots-list');
  await app.pressButton(/Car loan paid off/);
  await captureScreen('snapshot-detail');
  await app.pressButton(t('snapshots.change.explain'));
  await captureScreen('snapshot-detail-full', FULL_LENGTH);
  await app.pressButton(t('snapshots.edit'));
  await captureScreen('snapshot-editor-saved', FULL_LENGTH);
  await app.pressButton(t('snapshots.delete.action'));
  await captureScreen('snapshot-editor-delete');
});

test('snapshot update', async ({ app, t, captureScreen }) => {
  await openEditor({ app, t }, { scenario: 'demo' });
  await getAmountField({ app, t }, 'Everyday').fill('4069.50');
  await getAmountField({ app, t }, 'Rainy day').fill('15500');
  await getAmountField({ app, t }, 'Index funds').fill('61400');
  await captureScreen('snapshot-editor');
  await app.pressButton(t('snapshots.line.edit', { name: 'Index funds' }));
  await captureScreen('snapshot-editor-line');
  await app.pressButton(t('snapshots.line.remove'));
  await captureScreen('snapshot-editor-undo');
  await app.pressButton(t('common.undo'));
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton(t('snapshots.editor.save'));
  await captureScreen('snapshot-editor-save-failure');
});

test('snapshot input errors', async ({ app, t, captureScreen }) => {
  await openEditor({ app, t }, { scenario: 'demo' });
  await app.pressButton(new RegExp(`^${t('common.date')}`));
  await app.pickDate('2026-12-01');
  await captureScreen('snapshot-editor-date-taken');
  await app.pressButton(t('snapshots.editor.save'));
  await captureScreen('snapshot-editor-replace');
  await app.pressButton(t('common.cancel'));
  await getAmountField({ app, t }, 'Everyday').fill('-250');
  await getAmountField({ app, t }, 'Rainy day').fill('');
  await app.pressButton(t('snapshots.editor.save'));
  await captureScreen('snapshot-editor-invalid');
});

test('first snapshot', async ({ app, t, captureScreen }) => {
  await openList({ app, t }, { scenario: 'empty' });
  await captureScreen('snapshots-empty');
  await app.pressButton(t('snapshots.new'));
  await captureScreen('snapshot-editor-starters');
  await app.pressButton(t('snapshots.editor.addLabel.asset'));
  await captureScreen('snapshot-editor-category-picker');
  await app.pressBack();
  const name = t('presets.asset-savings');
  await app.pressButton(t('snapshots.editor.addCategory', { name }));
  await getAmountField({ app, t }, name).fill('10000');
  await captureScreen('snapshot-editor-first');
  await app.pressButton(t('snapshots.editor.save'));
  await captureScreen('snapshots-first');
  await app.pressButton(new RegExp(t('snapshots.balanceCount', { count: 1 })));
  await captureScreen('snapshot-detail-first');
});

test('snapshots without rates', async ({ app, t, captureScreen }) => {
  await openEditor(
    { app, t },
    { scenario: 'twelveBalances', network: 'offline' },
  );
  await captureScreen('snapshot-editor-offline');
  await app.pressButton(t('snapshots.editor.save'));
  await app.pressButton(t('snapshots.showChange'));
  await captureScreen('snapshot-detail-offline', FULL_LENGTH);
  await app.pressButton(t('common.back'));
  await captureScreen('snapshots-offline');
});

test('snapshots with hidden amounts', async ({ app, t, captureScreen }) => {
  await openEditor({ app, t }, { scenario: 'hiddenBalances' });
  await app.pressButton(t('snapshots.line.showAmount', { name: 'Everyday' }));
  await captureScreen('snapshot-editor-hidden');
  await app.pressButton(t('snapshots.editor.save'));
  await app.pressButton(t('snapshots.showChange'));
  await captureScreen('snapshot-detail-hidden');
});

for (const [name, options] of Object.entries({
  extreme: { scenario: 'extremeSnapshots' },
  'large-text': { scenario: 'demo', fontScale: 1.3 },
  'extreme-large-text': { scenario: 'extremeSnapshots', fontScale: 1.3 },
})) {
  test(`snapshots, ${name}`, async ({ app, t, captureScreen }) => {
    await openList({ app, t }, options);
    const row = app.getButton(/Revalued after|Car loan paid off/);
    await expect(row).toBeVisible();
    await expect(app.getText(t('common.incomplete'))).toHaveCount(0);
    await captureScreen(`snapshots-${name}`);
    await row.click();
    await captureScreen(`snapshot-detail-${name}`, { height: 1200 });
    await app.pressButton(t('snapshots.edit'));
    await captureScreen(`snapshot-editor-${name}`);
  });
}

for (const [name, database] of Object.entries({
  loading: 'slowReads',
  failure: 'failingReads',
})) {
  test(`snapshots, ${name}`, async ({ app, t, captureScreen }) => {
    await app.launch({ scenario: 'twelveBalances' });
    await app.setSwitches({ database });
    await app.selectTab(t('common.tabs.Snapshots'));
    await captureScreen(`snapshots-${name}`);
    await app.pressButton(t('snapshots.new'));
    await captureScreen(`snapshot-editor-${name}`);
  });

  test(`snapshot detail, ${name}`, async ({ app, t, captureScreen }) => {
    await openList(
      { app, t },
      { scenario: 'twelveBalances', network: 'offline' },
    );
    const row = app.getButton(
      new RegExp(t('snapshots.balanceCount', { count: 12 })),
    );
    await expect(row).toBeVisible();
    await app.setSwitches({ database });
    await row.click();
    await captureScreen(`snapshot-detail-${name}`);
  });
}
