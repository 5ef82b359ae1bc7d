import type { ReactElement } from 'react';
import type { TimeFieldProps } from './time-field';

/** The browser's own time input, which follows the person's 12- or 24-hour clock. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      className="min-h-11 max-w-full rounded-button border border-field bg-card px-3 text-base text-foreground"
    />
  );
}
