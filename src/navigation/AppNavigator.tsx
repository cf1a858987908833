import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryDetailScreen } from '../screens/categories/CategoryDetailScreen';
import { CsvImportScreen } from '../screens/csvImport/CsvImportScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { SubscriptionSuccessScreen } from '../screens/premium/SubscriptionSuccessScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SnapshotEditorScreen } from '../screens/snapshotEditor/SnapshotEditorScreen';
import { SnapshotDetailScreen } from '../screens/snapshots/SnapshotDetailScreen';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import { useTheme } from '../styles/useTheme';
import type { RootStackParamList } from './routes';
import { ScreenOverlayHost } from './ScreenOverlayHost';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenOverlayHost>{children}</ScreenOverlayHost>;
}

/** No screen uses a modal `presentation`: iOS would show it above the lock. */
export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const isOnboarded = useAppSelector(
    state => selectSettings(state).isOnboarded,
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="SnapshotDetail"
              component={SnapshotDetailScreen}
            />
            <Stack.Screen
              name="SnapshotEditor"
              component={SnapshotEditorScreen}
            />
            <Stack.Screen name="Categories" component={CategoriesScreen} />
            <Stack.Screen
              name="CategoryDetail"
              component={CategoryDetailScreen}
              // Since iOS 26 a swipe anywhere goes back, which competes with dragging on the chart.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen
              name="SubscriptionSuccess"
              component={SubscriptionSuccessScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="CsvImport" component={CsvImportScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
