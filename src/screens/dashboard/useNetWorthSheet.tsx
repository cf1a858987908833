import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetBody } from '../../components/overlays/SheetBody';
import type { NetWorth } from '../../domain/netWorth';
import { useUpdateBalances } from '../../hooks/useUpdateBalances';
import { NetWorthSum } from './NetWorthSum';

/** Returns a function that shows the sum behind `netWorth`. */
export function useNetWorthSheet(): (netWorth: NetWorth) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const updateBalances = useUpdateBalances();

  return async netWorth => {
    const action = await showOverlay<'update' | 'openSnapshot'>(close => (
      <Sheet title={t('dashboard.sum.title')}>
        <SheetBody
          footer={
            <Button
              label={t('dashboard.updateBalances')}
              onPress={() => close('update')}
            />
          }
        >
          <NetWorthSum
            netWorth={netWorth}
            onOpenSnapshot={() => close('openSnapshot')}
          />
          <AppText variant="caption" color="textSecondary">
            {t(`dashboard.sum.${netWorth.pointType}Note`)}
          </AppText>
        </SheetBody>
      </Sheet>
    ));
    if (action === 'update') {
      updateBalances(netWorth.snapshot);
    } else if (action === 'openSnapshot') {
      navigation.navigate('SnapshotDetail', {
        snapshotId: netWorth.snapshot.id,
      });
    }
  };
}
