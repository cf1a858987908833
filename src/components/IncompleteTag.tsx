import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from './Tag';

/** Marks a total that leaves out an amount with no exchange rate. */
export function IncompleteTag(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag label={t('common.incomplete')} tone="warning" icon={CircleAlert} />
  );
}
