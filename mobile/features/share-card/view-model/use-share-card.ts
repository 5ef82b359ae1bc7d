import type { Passage } from '@daily-wisdom/core/passages';
import { goBack } from '@/shared/navigation/navigator';
import { usePassage } from '@/shared/passages/library';

export function useShareCard(passageId: string): { passage?: Passage; back(): void } {
  return { passage: usePassage(passageId), back: goBack };
}
