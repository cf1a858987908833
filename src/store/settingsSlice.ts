import {
  createSlice,
  type Dispatch,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { getDefaultSettings, type Settings } from '../domain/settings';
import {
  changeDisplayCurrency,
  getDisplayCurrency,
} from '../operations/displayCurrency';
import { pinConflictingPresetNames } from '../operations/presetNames';
import { loadSettings, saveSettings } from '../operations/settings';
import { baseApi } from './baseApi';
import { createAppThunk } from './createAppThunk';
import { setConversionProgress } from './sessionSlice';

/** `createStore` replaces these values with those of the launch. */
const initialState = getDefaultSettings({
  languageCodes: [],
  countryCode: 'US',
  currencies: [],
  decimalSeparator: '.',
  groupingSeparator: ',',
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    mergeSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectSettings: state => state },
});

export const { selectSettings } = settingsSlice.selectors;

const { mergeSettings } = settingsSlice.actions;

/** Drops the cached amounts in the same tick, so that none is shown under another currency's symbol. */
function resetLedgerState(dispatch: Dispatch, displayCurrency: string): void {
  dispatch(baseApi.util.resetApiState());
  dispatch(mergeSettings({ displayCurrency }));
}

/**
 * Persists the changes and then applies them; `unwrap()` rejects when that fails.
 * A new `displayCurrency` reconverts the ledger, with progress in `selectConversionProgress`.
 */
export const updateSettings = createAppThunk<void, Partial<Settings>>(
  'settings/update',
  async ({ displayCurrency, ...changes }, { dispatch, extra: context }) => {
    if (
      displayCurrency &&
      displayCurrency !== (await getDisplayCurrency(context))
    ) {
      try {
        dispatch(setConversionProgress(0));
        await changeDisplayCurrency(context, {
          currency: displayCurrency,
          onProgress: progress => dispatch(setConversionProgress(progress)),
        });
        resetLedgerState(dispatch, displayCurrency);
      } finally {
        dispatch(setConversionProgress(null));
      }
    }
    if (
      changes.language &&
      (await pinConflictingPresetNames(context, changes.language)).hasChanges
    ) {
      dispatch(baseApi.util.invalidateTags(['Category']));
    }
    if (Object.keys(changes).length > 0) {
      await saveSettings(context, changes);
      dispatch(mergeSettings(changes));
    }
  },
);

/** Reads the settings and every query again, after the whole ledger was replaced. */
export const reloadLedger = createAppThunk<void>(
  'settings/reloadLedger',
  async (_, { dispatch, extra: context }) => {
    // The currency comes first, so that a failed read of the settings cannot leave the replaced records on screen.
    const displayCurrency = await getDisplayCurrency(context);
    resetLedgerState(dispatch, displayCurrency);
    dispatch(
      mergeSettings({
        ...(await loadSettings(context.services)),
        displayCurrency,
      }),
    );
  },
);
