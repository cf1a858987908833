import { render } from '@testing-library/react-native';
import { getDefaultSettings } from '../domain/settings';
import { useFormatter } from '../hooks/useFormatter';
import { LocaleProvider } from './LocaleProvider';

const settings = getDefaultSettings({
  languageCodes: ['en'],
  countryCode: 'US',
  currencies: ['USD'],
  decimalSeparator: '.',
  groupingSeparator: ',',
});

/** Returns the amount that a consumer formatted in each of its renders. */
async function renderSettingsChange(changes) {
  const amounts = [];
  function Consumer() {
    amounts.push(useFormatter().formatAmount(435));
    return null;
  }
  const props = { today: '2026-12-25', children: <Consumer /> };
  const { rerender } = await render(
    <LocaleProvider {...props} settings={settings} />,
  );
  await rerender(
    <LocaleProvider {...props} settings={{ ...settings, ...changes }} />,
  );
  return amounts;
}

test('a new display currency renders the amounts again', async () => {
  expect(await renderSettingsChange({ displayCurrency: 'EUR' })).toEqual([
    '$4.35',
    '€4.35',
  ]);
});

test('a setting that no format uses renders nothing again', async () => {
  expect(await renderSettingsChange({ lockEnabled: true })).toEqual(['$4.35']);
});
