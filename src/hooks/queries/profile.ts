import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { useSession } from '../../store/session';

export type Profile = Schemas['ProfileResponse'];

const profileKey = ['profile'];

export function useProfileQuery(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: profileKey,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    enabled: useSession(state => state.token !== null),
    // An administrator's change of branding arrives on the next foreground.
    refetchOnWindowFocus: 'always',
    meta: { persist: true },
  });
}

export function invalidateProfile(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: profileKey });
}

export async function storeProfile(profile: Profile): Promise<void> {
  await queryClient.cancelQueries({ queryKey: profileKey });
  queryClient.setQueryData(profileKey, profile);
}

/** Updates the given fields only. The caller shows a failure. */
export function useProfileMutation(): UseMutationResult<
  Profile,
  Error,
  Schemas['ProfileRequest']
> {
  return useMutation({
    mutationFn: body => api.put('/me', { body }),
    onSuccess: storeProfile,
    scope: { id: 'profile' },
    meta: { isSilent: true },
  });
}

export function useVerificationMutation(): UseMutationResult<
  Profile,
  Error,
  string
> {
  return useMutation({
    mutationFn: mediaId => api.post('/me/verification', { body: { mediaId } }),
    onSuccess: storeProfile,
  });
}
