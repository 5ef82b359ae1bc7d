import { passageText } from '@daily-wisdom/core/passages';
import { quoteOf, splitQuote } from '@daily-wisdom/core/quote';
import { device$ } from '@/database/device/state';
import { personal$ } from '@/database/personal/state';
import { todaysWord } from '@/shared/day/word';
import { goTo, goToTab } from '@/shared/navigation/navigator';
import { openGuide } from '@/shared/passages/library';

/** Where a reminder leads: Today, then Write with today's word above whatever was drafted. */
export async function openWriteWithWord(): Promise<void> {
  if (!device$.welcomed.peek()) return;
  goToTab('Today');
  const word = await todaysWord();
  if (!word) return;
  const { text, language } = passageText(word, device$.language.peek());
  // An earlier day's quote gives way; the person's own words stay.
  const { ownWords } = splitQuote(personal$.draft.text.peek(), await openGuide(word.guideId));
  personal$.draft.text.set(`${quoteOf(text, language)}\n\n${ownWords}`);
  goTo('Write');
}
