import { TRANSACTION_HEADER } from '../../dev/testing/csvFiles';
import type { AppDriver } from './AppDriver';
import { translateToEnglish } from './translations';

export async function openCsvExport(app: AppDriver, t = translateToEnglish) {
  await app.pressButton(t('settings.title'));
  await app.pressButton(t('csvExport.title'));
  await app.waitForAnimations();
}

export async function openCsvImport(app: AppDriver, t = translateToEnglish) {
  await app.pressButton(t('settings.title'));
  await app.pressButton(t('csvImport.introduction.title'));
}

/** Picks a file with these lines, or with these bytes. */
export async function chooseCsvFile(
  app: AppDriver,
  content: string[] | Buffer,
  { name = 'records.csv', t = translateToEnglish } = {},
) {
  const chooser = app.page.waitForEvent('filechooser');
  await app
    .getButton(t('csvImport.chooseFile'))
    .or(app.getButton(t('csvImport.chooseAnotherFile')))
    .click();
  const buffer = Array.isArray(content)
    ? Buffer.from(content.join('\n'))
    : content;
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

/** Distinct expenses, fourteen a day from 2016. */
export function buildTransactionLines(transactionCount: number) {
  const rows = Array.from({ length: transactionCount }, (_, index) => {
    const date = new Date(Date.UTC(2016, 0, 1 + index / 14))
      .toISOString()
      .slice(0, 10);
    return `${date},expense,${(index % 90) + 1}.50,EUR,Groceries,Receipt ${index}`;
  });
  return [TRANSACTION_HEADER, ...rows];
}
