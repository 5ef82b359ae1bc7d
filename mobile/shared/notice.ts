import { observable } from '@legendapp/state';

/** The latest toast. The toaster loads after Today does, so view-models speak through this. */
export const notice$ = observable<{ text: string; count: number }>({ text: '', count: 0 });

export function notify(text: string): void {
  notice$.set({ text, count: notice$.count.peek() + 1 });
}
