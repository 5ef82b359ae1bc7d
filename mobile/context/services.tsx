import { createContext, use } from 'react';
import type { Api } from '@/shared/api/api';
import type { Billing } from '@/shared/billing/billing';
import type { ProviderPrompt } from '@/shared/providers/provider-prompt';
import type { Reminders } from '@/shared/reminders/reminders';

/** All that features use of the world outside. Tests hand in their own. */
export interface Services {
  api: Api;
  billing: Billing;
  reminders: Reminders;
  promptProvider: ProviderPrompt;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('No services above this screen');
  return services;
}
