import { useTranslation } from 'react-i18next';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import type { LineChanges } from '../../domain/snapshotDraft';
import type { DraftLine } from '../../domain/snapshotDraftLine';
import { draftActions, useDraftStore } from './draftStore';
import { LineSheet } from './LineSheet';
import { useLinePickers, type LinePickers } from './useLinePickers';

interface LineActions extends LinePickers {
  editDetails(): Promise<void>;
}

export function useLineActions(
  line: DraftLine,
  name: string,
  snackbarOffset: number,
): LineActions {
  const { t } = useTranslation();
  const store = useDraftStore();
  const showOverlay = useShowOverlay();
  const showSnackbar = useSnackbar();
  const { holdingId } = line;

  function editLine(changes: LineChanges): void {
    store.dispatch(draftActions.editLine({ holdingId, changes }));
  }

  async function editDetails(): Promise<void> {
    const result = await showOverlay<'remove'>(close => (
      <LineSheet
        initialLine={line}
        date={store.getState().date}
        onChange={editLine}
        onRemove={() => close('remove')}
        onClose={() => close()}
      />
    ));
    if (result === 'remove') {
      store.dispatch(draftActions.removeLine(holdingId));
      showSnackbar({
        message: t('snapshots.line.removed', { name }),
        action: {
          label: t('common.undo'),
          onPress: () => store.dispatch(draftActions.restoreLine(holdingId)),
        },
        bottomOffset: snackbarOffset,
      });
    }
  }

  return { ...useLinePickers(line, editLine), editDetails };
}
