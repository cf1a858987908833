import type { CategoryHistory } from '../domain/allocation';
import type {
  Category,
  CategoryInput,
  CategoryWithUsage,
} from '../domain/category';
import {
  deleteCategory,
  getCategoryHistory,
  listCategories,
  listCategoriesWithUsage,
  saveCategory,
  setCategoryArchived,
} from '../operations/categories';
import { baseApi, createQueryFn } from './baseApi';

const categoriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listCategories: build.query<Category[], void>({
      queryFn: createQueryFn(listCategories),
      providesTags: ['Category'],
    }),
    listCategoriesWithUsage: build.query<CategoryWithUsage[], void>({
      queryFn: createQueryFn(listCategoriesWithUsage),
      providesTags: ['Category', 'Snapshot', 'Transaction'],
    }),
    getCategoryHistory: build.query<CategoryHistory, string>({
      queryFn: createQueryFn(getCategoryHistory),
      providesTags: ['Snapshot'],
    }),
    saveCategory: build.mutation<Category, CategoryInput>({
      queryFn: createQueryFn(saveCategory),
      invalidatesTags: ['Category'],
    }),
    setCategoryArchived: build.mutation<
      null,
      Pick<Category, 'id' | 'archived'>
    >({
      queryFn: createQueryFn(setCategoryArchived),
      invalidatesTags: ['Category'],
    }),
    deleteCategory: build.mutation<null, string>({
      queryFn: createQueryFn(deleteCategory),
      invalidatesTags: ['Category'],
    }),
  }),
});

export const {
  useListCategoriesQuery,
  useListCategoriesWithUsageQuery,
  useGetCategoryHistoryQuery,
  useSaveCategoryMutation,
  useSetCategoryArchivedMutation,
  useDeleteCategoryMutation,
} = categoriesApi;
