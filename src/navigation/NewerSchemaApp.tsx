import { useState, type ReactElement } from 'react';
import type { Settings } from '../domain/settings';
import type { OperationContext } from '../operations/context';
import { IncompatibleVersionScreen } from '../screens/system/IncompatibleVersionScreen';
import { createStore } from '../store/createStore';
import { AppShell } from './AppShell';

export interface NewerSchemaAppProps {
  context: OperationContext;
  settings: Settings;
}

/** The app on a database that it may only read. It has a store for the export, and starts no background work. */
export function NewerSchemaApp({
  context,
  settings,
}: NewerSchemaAppProps): ReactElement {
  const [store] = useState(() => createStore(context, { settings }));
  return (
    <AppShell store={store}>
      <IncompatibleVersionScreen reason="newerSchema" />
    </AppShell>
  );
}
