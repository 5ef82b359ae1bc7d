/** Every colour of the app, as HSL channels. Tailwind's classes and `usePalette` both read it. */
export const TOKENS = {
  background: { light: '0 0% 98%', dark: '240 10% 8%' },
  foreground: { light: '240 10% 12%', dark: '0 0% 95%' },
  card: { light: '0 0% 100%', dark: '240 8% 12%' },
  primary: { light: '238 78% 73%', dark: '238 78% 78%' },
  'primary-pressed': { light: '238 78% 79%', dark: '238 78% 84%' },
  'on-primary': { light: '240 10% 12%', dark: '240 10% 12%' },
  link: { light: '238 78% 60%', dark: '238 78% 78%' },
  accent: { light: '238 78% 93%', dark: '238 78% 20%' },
  muted: { light: '240 5% 96%', dark: '240 5% 16%' },
  soft: { light: '240 5% 41%', dark: '240 5% 58%' },
  danger: { light: '0 70% 45%', dark: '0 70% 65%' },
  border: { light: '240 5% 90%', dark: '240 5% 20%' },
  field: { light: '240 5% 58%', dark: '240 5% 43%' },
} as const;

export type Token = keyof typeof TOKENS;

export function tokenColor(token: Token, scheme: 'light' | 'dark'): string {
  return `hsl(${TOKENS[token][scheme].replaceAll(' ', ', ')})`;
}
