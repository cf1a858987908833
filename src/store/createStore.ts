import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Settings } from '../domain/settings';
import { getCurrentDate, type OperationContext } from '../operations/context';
import type { Unsubscribe } from '../services/device';
import { baseApi } from './baseApi';
import { premiumSlice } from './premiumSlice';
import { markClientUnsupported, sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(
  baseApi,
  premiumSlice,
  sessionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<
  RootState,
  OperationContext,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Calls `listener` after the reducers have handled an action that `predicate` accepts. */
  subscribeToActions(
    predicate: (action: UnknownAction) => boolean,
    listener: () => void,
  ): Unsubscribe;
}

export interface InitialState {
  settings: Settings;
  isClientUnsupported?: boolean;
}

export function createStore(
  context: OperationContext,
  { settings, isClientUnsupported = false }: InitialState,
): AppStore {
  const actionListeners = createListenerMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      settings,
      session: {
        ...sessionSlice.getInitialState(),
        today: getCurrentDate(context),
        isClientUnsupported,
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Immer freezes every slice, so a mutation throws without this check.
        immutableCheck: false,
        // This check walks the state on every action, and the cache holds thousands of chart points.
        serializableCheck: {
          ignoredPaths: [baseApi.reducerPath],
          ignoreActions: true,
        },
      })
        .prepend(actionListeners.middleware)
        .concat(baseApi.middleware),
  });
  context.services.api.subscribeToUnsupportedClient(() =>
    store.dispatch(markClientUnsupported()),
  );
  return {
    ...store,
    subscribeToActions: (predicate, listener) =>
      actionListeners.startListening({ predicate, effect: listener }),
  };
}
