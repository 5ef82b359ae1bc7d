export const TABS = ['Today', 'Journal', 'Plaza', 'Profile'] as const;
export type Tab = (typeof TABS)[number];

export type Routes = {
  Tabs: { screen: Tab } | undefined;
  Write: undefined;
  /** `asking` follows the request under way; otherwise the last answer is shown. */
  Answer: { asking: boolean };
  /** `heard` is set when the person's own words brought them here. */
  Support: { heard: boolean };
  Breathe: { passageId: string };
  ShareCard: { passageId: string };
  Entry: { id: string };
  /** Without an id, a new note. */
  NoteEditor: { id?: string };
  SignIn: undefined;
  Paywall: undefined;
  Guides: undefined;
  Languages: undefined;
  About: undefined;
  Moderation: undefined;
};
