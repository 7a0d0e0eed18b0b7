import { type ApiClient, ApiError } from '@scooter/core/client';
import { endedTokenStore } from './tokenStore';

/** Tells the server of a sign-out that it has not heard of. If it fails, the token waits for another try. */
export async function revokeEndedToken(api: ApiClient): Promise<void> {
  const token = await endedTokenStore.read();
  if (!token) return;
  try {
    await api.call('POST /auth/sign-out', {}, { token });
  } catch (error) {
    const isEndedAlready = error instanceof ApiError && error.status === 401;
    if (!isEndedAlready) throw error;
  }
  await endedTokenStore.clear();
}
