import { useMemo } from 'react';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import type { Transaction } from '../../domain/transaction';
import { EditEntrySheet } from './EditEntrySheet';
import { NewEntrySheet } from './NewEntrySheet';

interface EntrySheet {
  openNewEntry(): void;
  openEntry(transaction: Transaction): void;
}

export function useEntrySheet(): EntrySheet {
  const showOverlay = useShowOverlay();
  return useMemo(
    () => ({
      openNewEntry() {
        showOverlay(close => <NewEntrySheet onClose={close} />);
      },
      openEntry(transaction) {
        showOverlay(close => (
          <EditEntrySheet transaction={transaction} onClose={close} />
        ));
      },
    }),
    [showOverlay],
  );
}
