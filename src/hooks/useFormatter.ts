import { FormatterContext, type Formatter } from '../i18n/LocaleProvider';
import { useRequiredContext } from './useRequiredContext';

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'LocaleProvider');
}
