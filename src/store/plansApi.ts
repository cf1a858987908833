import type { PlanOffer } from '../domain/entitlement';
import { listPlanOffers } from '../operations/entitlement';
import { baseApi, createQueryFn } from './baseApi';

const plansApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listPlanOffers: build.query<PlanOffer[], void>({
      queryFn: createQueryFn(listPlanOffers),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListPlanOffersQuery } = plansApi;
