import { clsx, type ClassValue } from 'clsx';
import { createTailwindMerge, validators } from 'tailwind-merge';
import { TOKENS } from './tokens';

const COLORS = Object.keys(TOKENS);
const ONE_PROPERTY = 'bg font leading gap min-h min-w rounded p px py pt pb pl pr'.split(' ');

// Only what a caller overrides in our components: Tailwind's whole table is slow to build at launch.
const merge = createTailwindMerge(() => ({
  cacheSize: 500,
  separator: ':',
  theme: {},
  classGroups: {
    ...Object.fromEntries(ONE_PROPERTY.map((name) => [name, [{ [name]: [validators.isAny] }]])),
    size: [{ text: ['base', 'read', validators.isTshirtSize, validators.isArbitraryValue] }],
    color: [{ text: COLORS }],
    'border-width': [{ border: ['', validators.isNumber] }],
    'border-color': [{ border: COLORS }],
    align: [{ text: ['left', 'center', 'right'] }],
  },
  conflictingClassGroups: {
    size: ['leading'],
    p: ['px', 'py', 'pt', 'pb', 'pl', 'pr'],
    px: ['pl', 'pr'],
    py: ['pt', 'pb'],
  },
  conflictingClassGroupModifiers: {},
}));

/** Joins class names; where two set the same property of those above, the later wins. */
export function classes(...values: ClassValue[]): string {
  return merge(clsx(values));
}
