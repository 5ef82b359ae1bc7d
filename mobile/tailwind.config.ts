import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { TOKENS } from './lib/tokens';

const tokens = Object.entries(TOKENS);
const variables = (scheme: 'light' | 'dark'): Record<string, string> =>
  Object.fromEntries(tokens.map(([name, values]) => [`--${name}`, values[scheme]]));

// Space is in pixels and type in rems, so that a larger text size grows the words alone.
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24, 32, 40];
const type = (size: number, leading: number): [string, string] => [
  `${size / 16}rem`,
  `${leading / 16}rem`,
];

export default {
  content: ['./{app,features,components}/**/*.tsx'],
  presets: [nativewind],
  theme: {
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: {
      xs: type(12, 18),
      sm: type(14, 22),
      base: type(16, 25),
      read: type(17, 28),
      lg: type(18, 28),
      xl: type(22, 33),
      '2xl': type(28, 40),
    },
    borderRadius: {
      sm: '4px',
      button: '10px',
      card: '12px',
      composer: '16px',
      sheet: '24px',
      full: '999px',
    },
    extend: {
      colors: Object.fromEntries(
        tokens.map(([name]) => [name, `hsl(var(--${name}) / <alpha-value>)`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': variables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variables('dark') },
      });
    }),
  ],
} satisfies Config;
