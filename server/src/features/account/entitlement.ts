import type { Entitlement } from '@daily-wisdom/core/contracts/account';
import { GRACE_DAYS } from '@daily-wisdom/core/limits';
import type { EntitlementRow } from '../../db/schema';
import { after, DAY_MS } from '../../durations';

export function accessEndsAt({ status, expiresAt, graceEndsAt }: EntitlementRow): Date {
  if (status !== 'grace') return expiresAt;
  const latest = after(expiresAt, GRACE_DAYS * DAY_MS);
  return graceEndsAt && graceEndsAt < latest ? graceEndsAt : latest;
}

/** What the store last said, as it stands now: access lapses by itself when no event comes. */
export function currentEntitlement(row: EntitlementRow | null, now: Date): Entitlement {
  if (!row || row.plan === 'none') {
    return { plan: 'none', status: 'expired', expiresAt: null, store: null };
  }
  const endsAt = accessEndsAt(row);
  const status = now < endsAt ? row.status : 'expired';
  return { plan: row.plan, status, expiresAt: endsAt.toISOString(), store: row.store };
}

export function hasPremium(row: EntitlementRow | null, now: Date): boolean {
  return currentEntitlement(row, now).status !== 'expired';
}
