interface Helplines {
  crisis: readonly string[];
  emergency: readonly string[];
}

/** Sources are in docs/safety-and-privacy.md. Add no number without one. */
export const HELPLINES = {
  AU: { crisis: ['13 11 14'], emergency: ['000'] },
  BR: { crisis: ['188'], emergency: ['192', '190'] },
  CA: { crisis: ['988'], emergency: ['911'] },
  CN: { crisis: ['12356'], emergency: ['120', '110'] },
  ES: { crisis: ['024'], emergency: ['112'] },
  GB: { crisis: ['116 123'], emergency: ['999'] },
  IN: { crisis: ['14416'], emergency: ['112'] },
  // The second line serves Iwate, Miyagi and Fukushima.
  JP: { crisis: ['0120-279-338', '0120-279-226'], emergency: ['119', '110'] },
  KR: { crisis: ['109'], emergency: ['119', '112'] },
  MX: { crisis: ['800 911 2000'], emergency: ['911'] },
  PT: { crisis: ['1411'], emergency: ['112'] },
  TH: { crisis: ['1323'], emergency: ['1669', '191'] },
  TW: { crisis: ['1925'], emergency: ['119', '110'] },
  US: { crisis: ['988'], emergency: ['911'] },
  VN: { crisis: [], emergency: ['115', '113'] },
} as const satisfies Record<string, Helplines>;

export type HelpRegion = keyof typeof HELPLINES | 'other';

export const HELP_REGIONS = [...Object.keys(HELPLINES), 'other'] as HelpRegion[];

/** Numbers follow where the phone is, never its language. */
export function helpRegionOf(regionCode: string | null | undefined): HelpRegion {
  return HELP_REGIONS.find((region) => region === regionCode?.toUpperCase()) ?? 'other';
}
