export const LANGUAGES = ['ko', 'en', 'ja', 'zh', 'es', 'pt', 'hi', 'th', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];
export type ByLanguage<T = string> = Record<Language, T>;

/** Each language's own name for itself, and its BCP 47 tag. */
export const LANGUAGE_DETAILS: ByLanguage<{ name: string; tag: string }> = {
  ko: { name: '한국어', tag: 'ko' },
  en: { name: 'English', tag: 'en' },
  ja: { name: '日本語', tag: 'ja' },
  zh: { name: '简体中文', tag: 'zh-Hans' },
  es: { name: 'Español', tag: 'es' },
  pt: { name: 'Português', tag: 'pt-BR' },
  hi: { name: 'हिन्दी', tag: 'hi' },
  th: { name: 'ไทย', tag: 'th' },
  vi: { name: 'Tiếng Việt', tag: 'vi' },
};

/** The first of the given locale tags that is one of our languages, or English. */
export function preferredLanguage(tags: readonly string[]): Language {
  const codes = tags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  return codes.find((code): code is Language => LANGUAGES.some((own) => own === code)) ?? 'en';
}
