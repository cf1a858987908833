import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useEntrySheet } from './useEntrySheet';

/** The centre button of the tab bar. */
export function NewEntryButton(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { openNewEntry } = useEntrySheet();
  return (
    <Touchable
      aria-label={t('common.tabs.newEntry')}
      onPress={() => {
        haptics.trigger('selection');
        openNewEntry();
      }}
    >
      <IconBadge icon={Plus} color="accent" size={48} />
    </Touchable>
  );
}
