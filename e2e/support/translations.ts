import { createI18n } from '../../src/i18n/createI18n';

/** The default `t` of the helpers that the screenshots also run in German. */
export const translateToEnglish = createI18n('en', '1,234.56').t;
