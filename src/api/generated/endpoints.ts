import { baseApi as api } from '../baseApi';
export const addTagTypes = ['health', 'users'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ['health'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['users'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.meUpdate }),
        invalidatesTags: ['users'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Successful Response */ Health;
export type GetReadinessApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful Response */ Me;
export type UpdateMeApiArg = {
  meUpdate: MeUpdate;
};
export type Health = {
  status?: 'ok';
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type Region = 'north' | 'center' | 'jerusalem' | 'south' | 'arava';
export type RiderLevel = 'beginner' | 'intermediate' | 'advanced' | 'pro';
export type UserRole = 'rider' | 'owner' | 'trainer' | 'provider' | 'enthusiast';
export type Me = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  phone: string | null;
  email: string | null;
  region: Region | null;
  level: RiderLevel | null;
  roles: UserRole[];
  isEditor: boolean;
  termsAcceptedAt: string | null;
  hiddenAt: string | null;
  createdAt: string;
};
export type MeUpdate = {
  displayName?: string | null;
  region?: Region | null;
  level?: RiderLevel | null;
  roles?: UserRole[] | null;
  avatarUrl?: string | null;
  acceptsTerms?: boolean;
};
export const { useGetHealthQuery, useGetReadinessQuery, useGetMeQuery, useUpdateMeMutation } =
  injectedRtkApi;
