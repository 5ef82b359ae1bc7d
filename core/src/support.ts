import support from '../content/support.json';
import type { ByLanguage } from './languages';

/** The reply to a crisis. It is fixed text, never generated, and the same on both sides. */
export const SUPPORT_TEXT: Record<'message' | 'nextStep', ByLanguage> = support;
