import type { GuideId } from '@daily-wisdom/core/guides';
import { guideOfPassage, loadPassages, type Passage } from '@daily-wisdom/core/passages';
import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

const loaded = new Map<GuideId, Passage[]>();
const loadedCount$ = observable(0);

/** A guide's passages, parsed the first time that they are asked for. */
export async function openGuide(guideId: GuideId): Promise<Passage[]> {
  const passages = loaded.get(guideId) ?? (await loadPassages(guideId));
  loaded.set(guideId, passages);
  loadedCount$.set(loaded.size);
  return passages;
}

/** A guide's passages, or undefined for the moment that it takes to open them. */
export function usePassages(guideId: GuideId | undefined): Passage[] | undefined {
  useValue(loadedCount$);
  useEffect(() => {
    if (guideId) void openGuide(guideId);
  }, [guideId]);
  return guideId && loaded.get(guideId);
}

export function usePassage(passageId: string | null | undefined): Passage | undefined {
  const passages = usePassages(passageId ? guideOfPassage(passageId) : undefined);
  return passages?.find((passage) => passage.id === passageId);
}
