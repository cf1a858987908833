import { isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { getCurrentDate, type OperationContext } from '../operations/context';
import { logFailure } from '../operations/logFailure';
import { resolvePendingRates } from '../operations/rates';
import { generateOccurrences } from '../operations/series';
import type { Unsubscribe } from '../services/device';
import { baseApi, CONVERSION_TAGS } from './baseApi';
import type { AppStore } from './createStore';
import { ratesApi } from './ratesApi';
import {
  recheckClientSupport,
  selectIsClientUnsupported,
  selectToday,
  setToday,
} from './sessionSlice';

const MINUTE_MS = 60_000;

/** Returns a trigger for `task`. Any number of triggers during a run cause one more run. */
function coalesceRuns(taskName: string, task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;
  return async () => {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task().catch(error => logFailure(taskName, error));
    }
    isRunning = false;
  };
}

/** Unlike one timer set for midnight, this also follows a changed clock or time zone. */
function subscribeToMinutes(
  { services }: OperationContext,
  listener: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (services.clock.getNow().getTime() % MINUTE_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

function canLeaveRatesPending(action: UnknownAction): boolean {
  const isMutation =
    isFulfilled(action) &&
    (action.meta.arg as { type?: unknown } | undefined)?.type === 'mutation';
  const isRateRetry =
    ratesApi.endpoints.resolvePendingRates.matchFulfilled(action);
  return (
    (isMutation && !isRateRetry) || baseApi.util.resetApiState.match(action)
  );
}

/** Keeps today, the occurrences and the rates current: now, on resume, on reconnect, at midnight and after saving. */
export function startSynchronization(
  store: AppStore,
  context: OperationContext,
): Unsubscribe {
  const { dispatch, getState } = store;
  const { appState, networkStatus } = context.services;

  const updateRates = coalesceRuns('resolvePendingRates', async () => {
    if (
      !selectIsClientUnsupported(getState()) &&
      (await resolvePendingRates(context)).hasChanges
    ) {
      dispatch(baseApi.util.invalidateTags([...CONVERSION_TAGS]));
    }
  });

  const updateOccurrences = coalesceRuns('generateOccurrences', async () => {
    if ((await generateOccurrences(context)).hasChanges) {
      dispatch(baseApi.util.invalidateTags(['Transaction']));
    }
    updateRates();
  });

  function hasDateChanged(): boolean {
    return getCurrentDate(context) !== selectToday(getState());
  }

  function synchronizeLedger(): void {
    if (hasDateChanged()) {
      dispatch(setToday(getCurrentDate(context)));
      dispatch(baseApi.util.invalidateTags(['Transaction']));
    }
    if (selectIsClientUnsupported(getState())) {
      dispatch(recheckClientSupport());
    } else {
      dispatch(baseApi.util.invalidateTags(['RateRequest']));
      updateOccurrences();
    }
  }

  const subscriptions = [
    appState.subscribe(status => status === 'active' && synchronizeLedger()),
    networkStatus.subscribe(isOnline => isOnline && synchronizeLedger()),
    subscribeToMinutes(context, () => hasDateChanged() && synchronizeLedger()),
    store.subscribeToActions(
      recheckClientSupport.fulfilled.match,
      synchronizeLedger,
    ),
    store.subscribeToActions(canLeaveRatesPending, updateRates),
  ];
  synchronizeLedger();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
