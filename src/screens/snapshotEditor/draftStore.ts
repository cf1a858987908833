import {
  configureStore,
  createAction,
  createReducer,
  type Store,
} from '@reduxjs/toolkit';
import { createContext } from 'react';
import {
  createSelectorHook,
  createStoreHook,
  type ReactReduxContextValue,
} from 'react-redux';
import {
  addLine,
  changeDraftDate,
  editLine,
  normalizeLineAmount,
  removeLine,
  restoreLine,
  type DraftSource,
  type LineChanges,
  type NewLine,
  type SnapshotDraft,
} from '../../domain/snapshotDraft';

export const draftActions = {
  changeDate: createAction<DraftSource>('draft/changeDate'),
  changeNote: createAction<string>('draft/changeNote'),
  addLine: createAction<NewLine>('draft/addLine'),
  editLine: createAction<{ holdingId: string; changes: LineChanges }>(
    'draft/editLine',
  ),
  normalizeLineAmount: createAction<string>('draft/normalizeLineAmount'),
  removeLine: createAction<string>('draft/removeLine'),
  restoreLine: createAction<string>('draft/restoreLine'),
};

/** Each open editor has its own store, so that a keystroke renders only the components that select the edited line. */
export function createDraftStore(
  initialDraft: SnapshotDraft,
): Store<SnapshotDraft> {
  const reducer = createReducer(initialDraft, builder =>
    builder
      .addCase(draftActions.changeDate, (draft, { payload }) =>
        changeDraftDate(draft, payload),
      )
      .addCase(draftActions.changeNote, (draft, { payload }) => ({
        ...draft,
        note: payload,
      }))
      .addCase(draftActions.addLine, (draft, { payload }) =>
        addLine(draft, payload),
      )
      .addCase(draftActions.editLine, (draft, { payload }) =>
        editLine(draft, payload.holdingId, payload.changes),
      )
      .addCase(draftActions.normalizeLineAmount, (draft, { payload }) =>
        normalizeLineAmount(draft, payload),
      )
      .addCase(draftActions.removeLine, (draft, { payload }) =>
        removeLine(draft, payload),
      )
      .addCase(draftActions.restoreLine, (draft, { payload }) =>
        restoreLine(draft, payload),
      ),
  );
  return configureStore({ reducer, devTools: false });
}

export const DraftContext = createContext<ReactReduxContextValue | null>(null);

export const useDraftStore =
  createStoreHook(DraftContext).withTypes<Store<SnapshotDraft>>();

export const useDraftSelector =
  createSelectorHook(DraftContext).withTypes<SnapshotDraft>();
