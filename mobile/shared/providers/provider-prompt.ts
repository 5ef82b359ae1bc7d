import type { Provider, ProviderProof } from '@daily-wisdom/core/contracts/auth';
import { RETURN_ADDRESSES } from '@daily-wisdom/core/contracts/hand-off';
import type { ProviderSetup } from '@daily-wisdom/core/contracts/service';
import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { Failure } from '../api/failure';

/** Resolves to null when the person cancels, and rejects with `Failure('sign_in_failed')`. */
export type ProviderPrompt = (setup: ProviderSetup) => Promise<ProviderProof | null>;

const ASKED_OF: Record<Provider, Partial<AuthRequestConfig>> = {
  apple: { responseType: 'code id_token', scopes: ['email'] },
  google: { responseType: 'id_token', scopes: ['openid', 'email'], prompt: Prompt.SelectAccount },
};

const DECLINED = ['user_cancelled_authorize', 'access_denied'];

// In a browser, the popup ends by loading the app, which passes the result to its opener.
maybeCompleteAuthSession();

async function askProvider(setup: ProviderSetup): Promise<ProviderProof | null> {
  const target = Platform.OS === 'web' ? 'web' : 'app';
  // Only its hash leaves the app, so a token caught on its way back is of no use to anyone else.
  const nonce = randomUUID();
  const request = new AuthRequest({
    ...ASKED_OF[setup.provider],
    clientId: setup.clientId,
    redirectUri: setup.redirectUri,
    state: `${target}.${randomUUID()}`,
    usePKCE: false,
    extraParams: {
      response_mode: 'form_post',
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });
  // `promptAsync` would wait for the redirect to the server, not for the one that follows it.
  const visit = await openAuthSessionAsync(
    await request.makeAuthUrlAsync(setup),
    target === 'web' ? location.origin + RETURN_ADDRESSES.web : RETURN_ADDRESSES.app,
  );
  if (visit.type !== 'success') return null;

  const result = request.parseReturnUrl(visit.url);
  if (result.type === 'error' && DECLINED.includes(result.error?.code ?? '')) return null;
  if (result.type !== 'success' || !result.params.id_token) throw new Error('No ID token');
  return { idToken: result.params.id_token, nonce, authorizationCode: result.params.code };
}

export const promptProvider: ProviderPrompt = (setup) =>
  askProvider(setup).catch(() => {
    throw new Failure('sign_in_failed');
  });
