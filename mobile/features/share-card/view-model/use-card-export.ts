import type { Language } from '@daily-wisdom/core/languages';
import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { loadPassageFont } from '@/shared/passages/fonts';
import { capturePng } from '@/shared/sharing/capture';
import { sharePng } from '@/shared/sharing/share-png';
import { CARD } from '../model/sheet';

export interface CardExport {
  /** For the view that is exported. */
  print: { ref: RefObject<View | null>; onLayout(): void };
  sharing: boolean;
  failed: boolean;
  share(): void;
}

function latch(): { opened: Promise<void>; open(): void } {
  let open = (): void => undefined;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open };
}

export function useCardExport(fileName: string, language: Language): CardExport {
  const ref = useRef<View>(null);
  const [laidOut] = useState(latch);
  const [stage, setStage] = useState<'idle' | 'sharing' | 'failed'>('idle');
  // A second tap can arrive before the first has been drawn.
  const underWay = useRef(false);

  async function share(): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setStage('sharing');
    try {
      await Promise.all([laidOut.opened, loadPassageFont(language)]);
      const png = ref.current && (await capturePng(ref.current, CARD.width, CARD.height));
      // Someone who has gone back meanwhile no longer expects a sheet.
      if (png && ref.current) await sharePng(png, fileName);
      setStage('idle');
    } catch {
      setStage('failed');
    }
    underWay.current = false;
  }

  return {
    print: { ref, onLayout: laidOut.open },
    sharing: stage === 'sharing',
    failed: stage === 'failed',
    share: () => void share(),
  };
}
