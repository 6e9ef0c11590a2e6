import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import { useLocale } from '../../i18n';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { endSession, startSession } from '../../services/session';

export type SignInContact = { phone: string } | { email: string };

export function useSignInMethodsQuery(): UseQueryResult<
  Schemas['SignInMethodsResponse']
> {
  return useQuery({
    queryKey: ['signInMethods'],
    queryFn: ({ signal }) => api.get('/auth/methods', { signal }),
  });
}

export function useCodeRequestMutation(): UseMutationResult<
  Schemas['CodeResponse'],
  Error,
  SignInContact
> {
  const locale = useLocale();
  return useMutation({
    mutationFn: contact =>
      api.post('/auth/code', { body: { ...contact, locale } }),
    meta: { isSilent: true },
  });
}

export function useSignInMutation(
  contact: SignInContact,
): UseMutationResult<void, Error, string> {
  const device = useDevice();
  const locale = useLocale();
  return useMutation({
    mutationFn: async code =>
      startSession(
        device,
        await api.post('/auth/verify', { body: { ...contact, code, locale } }),
      ),
    meta: { isSilent: true },
  });
}

/** Fails while offline, because the server must revoke the token. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const device = useDevice();
  return useMutation({
    mutationFn: async () => {
      await api.post('/auth/logout');
      await endSession(device);
    },
  });
}

export function useAccountDeletionMutation(): UseMutationResult<
  void,
  Error,
  void
> {
  const device = useDevice();
  return useMutation({
    mutationFn: async () => {
      await api.delete('/me', { timeoutMs: 60_000 });
      await endSession(device);
    },
  });
}
