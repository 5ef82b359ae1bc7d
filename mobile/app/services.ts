import type { Services } from '@/context/services';
import { serverApi } from '@/shared/api/api';
import { httpTransport } from '@/shared/api/transport';
import { chooseBilling } from '@/shared/billing/choose-billing';
import { promptProvider } from '@/shared/providers/provider-prompt';
import { platformReminders } from '@/shared/reminders/platform-reminders';

// The web build is served by the API itself, so there the address can be left out.
const api = serverApi(httpTransport(process.env.EXPO_PUBLIC_API_URL ?? ''));

export const services: Services = {
  api,
  billing: chooseBilling(api),
  reminders: platformReminders(),
  promptProvider,
};
