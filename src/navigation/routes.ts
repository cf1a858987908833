import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DateRange } from '../domain/calendarDate';
import type { CategoryKind } from '../domain/category';
import type { Period } from '../domain/period';

export type TabParamList = {
  Home: undefined;
  Snapshots: undefined;
  Transactions: { categoryIds?: string[]; dateRange?: DateRange } | undefined;
  Analytics: { segment: 'charts' | 'insights'; period?: Period } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SnapshotDetail: { snapshotId: string };
  /** Without `snapshotId` the editor starts a new snapshot. */
  SnapshotEditor: { snapshotId: string } | undefined;

  Categories: { kind: CategoryKind } | undefined;
  CategoryDetail: { categoryId: string };

  Paywall: undefined;
  SubscriptionSuccess: undefined;

  Settings: undefined;
  About: undefined;

  Backup: undefined;

  CsvImport: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
