import { GUIDE_IDS } from '@daily-wisdom/core/guides';
import { LOCALES } from '@/shared/i18n/i18n';
import { openGuide } from '@/shared/passages/library';

const WELL_AFTER_LAUNCH_MS = 2000;

/** A browser fetches guides and languages one by one, so it gets the rest while it is online. */
export function fetchOfflineCopies(): void {
  setTimeout(() => {
    const locales = Object.values(LOCALES).map((load) => load());
    void Promise.allSettled([...GUIDE_IDS.map(openGuide), ...locales]);
  }, WELL_AFTER_LAUNCH_MS);
}
