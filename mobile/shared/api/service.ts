import type { Service } from '@daily-wisdom/core/contracts/service';
import type { Api } from './api';

/** The query for what this server offers: demo mode, sign-in providers and its time limit. */
export function serviceQuery(api: Api): { queryKey: string[]; queryFn: () => Promise<Service> } {
  return { queryKey: ['service'], queryFn: () => api.service() };
}
