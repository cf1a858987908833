import { createSlice, isFulfilled } from '@reduxjs/toolkit';
import type { Plan } from '../domain/entitlement';
import {
  loadCachedEntitlement,
  purchasePlan,
  restorePurchase,
  verifyEntitlement,
  type BillingResult,
  type PremiumState,
} from '../operations/entitlement';
import { createAppThunk } from './createAppThunk';

interface PremiumSliceState extends PremiumState {
  /** False until the cached entitlement has been read. */
  isLoaded: boolean;
}

const initialState: PremiumSliceState = {
  isLoaded: false,
  status: 'free',
  plan: null,
  renewalDate: null,
};

export const loadSubscription = createAppThunk<PremiumState>(
  'premium/load',
  (_, { extra }) => loadCachedEntitlement(extra),
);

export const verifySubscription = createAppThunk<PremiumState>(
  'premium/verify',
  (_, { extra }) => verifyEntitlement(extra),
);

export const purchaseSubscription = createAppThunk<BillingResult, Plan>(
  'premium/purchase',
  (plan, { extra }) => purchasePlan(extra, plan),
);

export const restoreSubscription = createAppThunk<BillingResult>(
  'premium/restore',
  (_, { extra }) => restorePurchase(extra),
);

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(
      isFulfilled(
        loadSubscription,
        verifySubscription,
        purchaseSubscription,
        restoreSubscription,
      ),
      (state, { payload }) =>
        'error' in payload ? state : { ...payload, isLoaded: true },
    );
  },
  selectors: { selectPremium: state => state },
});

export const { selectPremium } = premiumSlice.selectors;
