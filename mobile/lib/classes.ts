import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: ['button', 'card', 'composer', 'sheet'] },
    classGroups: { 'font-size': ['text-read'] },
  },
});

/** Joins class names; where two set the same property, the later wins. */
export function classes(...values: ClassValue[]): string {
  return merge(clsx(values));
}
