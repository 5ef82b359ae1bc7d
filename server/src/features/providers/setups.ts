import type { Provider } from '@daily-wisdom/core/contracts/auth';
import type { ProviderSetup } from '@daily-wisdom/core/contracts/service';
import { addressOf } from '../../vendors/endpoints';
import type { VendorSettings } from '../../vendors/settings';

export const RETURN_PATH = '/auth/return';

/** The providers that are set up, as the app needs to know them. */
export function providerSetups(vendors: VendorSettings): ProviderSetup[] {
  const { appleSignIn: apple, googleSignIn: google } = vendors;
  const setup = (provider: Provider, clientId: string, publicUrl: string): ProviderSetup => ({
    provider,
    clientId,
    authorizationEndpoint: addressOf(vendors, `${provider}Authorize`),
    redirectUri: publicUrl + RETURN_PATH,
  });
  return [
    apple && setup('apple', apple.APPLE_SERVICES_ID, apple.PUBLIC_URL),
    google && setup('google', google.GOOGLE_CLIENT_ID, google.PUBLIC_URL),
  ].filter((found) => found !== null);
}
