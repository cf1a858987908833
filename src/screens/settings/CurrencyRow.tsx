import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { useCurrencyPicker } from '../../components/pickers/useCurrencyPicker';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import { CurrencyChangeDialog } from './CurrencyChangeDialog';

export function CurrencyRow(): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency } = useAppSelector(selectSettings);
  const pickCurrency = useCurrencyPicker();
  const showOverlay = useShowOverlay();

  async function changeCurrency(): Promise<void> {
    const currency = await pickCurrency(displayCurrency);
    if (currency && currency !== displayCurrency) {
      showOverlay(() => <CurrencyChangeDialog currency={currency} />);
    }
  }

  return (
    <SettingsRow
      icon={Coins}
      label={t('common.currency')}
      value={displayCurrency}
      onPress={changeCurrency}
    />
  );
}
