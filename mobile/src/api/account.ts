import type {
  Business,
  CreateBusiness,
  Me,
  Self,
  SignedIn,
  SignInOptions,
  UpdateBusiness,
  VerifySignIn,
} from '@coffee-cart/core/contracts/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { beginSession, endSession, setMe, useSession } from '../auth/session';
import { api } from './client';
import { http } from './http';

const SIGN_OUT_TIMEOUT_MS = 3000;

const revokeSession = (): Promise<unknown> =>
  http
    .post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS })
    .catch(() => null);

export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ['sign-in-options'],
    queryFn: () => api.get<SignInOptions>('/auth/options'),
    gcTime: 0,
  });
}

export const requestSignIn = (email: string): Promise<void> =>
  api.post('/auth/request', { email });

export async function signIn(proof: VerifySignIn): Promise<void> {
  // Sent as nobody, so that a refusal cannot end someone else's session.
  const { data } = await http.post<SignedIn>('/auth/verify', proof, {
    headers: { Authorization: false },
  });
  if (useSession.getState().token) void revokeSession();
  await beginSession(data.token);
}

/** Signs out of this device even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await revokeSession();
  await endSession('signed-out');
}

/** Keeps the session's member and business up to date. */
export function useMe(token: string): UseQueryResult<Me> {
  return useQuery({
    queryKey: ['me', token],
    queryFn: async () => {
      const { data } = await http.get<Me>('/me');
      await setMe(token, data);
      return data;
    },
    gcTime: 0,
    meta: { persist: false },
  });
}

export const createBusiness = (business: CreateBusiness): Promise<Business> =>
  api.post('/business', business);

export const updateBusiness = (changes: UpdateBusiness): Promise<Business> =>
  api.patch('/business', changes);

export const updateSelf = (
  changes: Partial<Pick<Self, 'name' | 'phone'>>,
): Promise<unknown> => api.patch('/me', changes);
