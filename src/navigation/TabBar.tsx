import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { sizes, spacing } from '../styles/tokens';
import { createThemedStyles } from '../styles/useTheme';
import type { TabParamList } from './routes';

export interface TabBarProps extends BottomTabBarProps {
  centerButton: ReactNode;
}

const TAB_ICONS = {
  Home: House,
  Snapshots: Layers,
  Transactions: ReceiptText,
  Analytics: ChartPie,
};

export function TabBar({
  state,
  navigation,
  insets,
  centerButton,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;
    const color = isSelected ? 'textPrimary' : 'textSecondary';

    function selectTab(): void {
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected) {
        navigation.navigate(name, route.params);
      }
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.slot}
      >
        <Icon
          icon={TAB_ICONS[name]}
          size={24}
          color={color}
          strokeWidth={isSelected ? 2.2 : 1.7}
        />
        <AppText
          variant="label"
          weight={isSelected ? 'bold' : 'medium'}
          color={color}
          shrinkToFit
        >
          {t(`common.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.slice(0, 2)}
      <View style={[styles.slot, styles.centerSlot]}>{centerButton}</View>
      {tabs.slice(2)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  slot: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 2,
  },
  centerSlot: { flex: 0.8 },
}));
