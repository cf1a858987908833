import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MIN_DATE, type CalendarDate } from '../domain/calendarDate';
import { verifyClientSupport } from '../operations/clientSupport';
import { createAppThunk } from './createAppThunk';

interface SessionState {
  today: CalendarDate;
  isClientUnsupported: boolean;
  /** From 0 to 1 while the display currency is changing; otherwise `null`. */
  conversionProgress: number | null;
}

/** `createStore` replaces these values with those of the launch. */
const initialState: SessionState = {
  today: MIN_DATE,
  isClientUnsupported: false,
  conversionProgress: null,
};

/** Asks the server whether it accepts this app version again, and if so unblocks writes. */
export const recheckClientSupport = createAppThunk<void>(
  'session/recheckClientSupport',
  (_, { extra }) => verifyClientSupport(extra),
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setToday(state, { payload }: PayloadAction<CalendarDate>) {
      state.today = payload;
    },
    markClientUnsupported(state) {
      state.isClientUnsupported = true;
    },
    setConversionProgress(state, { payload }: PayloadAction<number | null>) {
      state.conversionProgress = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(recheckClientSupport.fulfilled, state => {
      state.isClientUnsupported = false;
    });
  },
  selectors: {
    selectToday: state => state.today,
    selectIsClientUnsupported: state => state.isClientUnsupported,
    selectConversionProgress: state => state.conversionProgress,
  },
});

export const { setToday, markClientUnsupported, setConversionProgress } =
  sessionSlice.actions;

export const {
  selectToday,
  selectIsClientUnsupported,
  selectConversionProgress,
} = sessionSlice.selectors;
