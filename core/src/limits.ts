/** Lengths count what a person sees as one character; see `text-length`. */
export const WORRY_LENGTH = { min: 10, max: 1000 } as const;
export const NOTE_LENGTH = { min: 0, max: 2000 } as const;
export const PLAZA_LENGTH = { min: 1, max: 140 } as const;
export const TAG_LENGTH = { min: 1, max: 24 } as const;
export const TAGS_PER_ENTRY = 10;

export const GUEST_DAYS = 7;
export const ANSWERS_PER_DAY = 30;
export const ANSWERS_PER_MONTH = 300;
export const ANSWER_TIME_LIMIT_MS = 15_000;
export const GRACE_DAYS = 16;

export const POSTS_PER_DAY = 5;
export const REPORTS_TO_HIDE = 3;

export const DEFAULT_REMINDER_TIME = '07:00';
