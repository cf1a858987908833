import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';

export function IncompleteTag(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag label={t('snapshots.incomplete')} tone="warning" icon={CircleAlert} />
  );
}
