import type { GuideId } from '@daily-wisdom/core/guides';
import type { Language } from '@daily-wisdom/core/languages';
import { newEmail, type Phone } from './phone';
import type { DemoServer } from './server';

/** For each language: a worry, a kind word, and a guide, so that the pictures show all six. */
const SAMPLES: Record<Language, [string, string, GuideId]> = {
  ko: ['요즘 일이 너무 많아서 쉬어도 쉰 것 같지 않아요.', '오늘도 잘 버텼어요.', 'confucius'],
  en: [
    'I keep replaying a mistake I made at work, and I can’t switch off.',
    'You made it through today. That counts.',
    'marcus-aurelius',
  ],
  ja: ['仕事の失敗が頭から離れず、夜も眠れません。', '今日もよくがんばりましたね。', 'buddha'],
  zh: ['最近总是拿自己和别人比，越比越累。', '慢慢来，你已经很努力了。', 'laozi'],
  es: [
    'Discutí con mi hermana y no sé cómo arreglarlo.',
    'Mañana será un poco más ligero.',
    'jesus',
  ],
  pt: [
    'Mudei de cidade e tenho me sentido muito só.',
    'Um dia de cada vez. Você consegue.',
    'marcus-aurelius',
  ],
  hi: ['परीक्षा के नतीजे की चिंता से नींद नहीं आती।', 'आप जितना सोचते हैं, उससे ज़्यादा मज़बूत हैं।', 'krishna'],
  th: ['ช่วงนี้งานหนักมาก พักเท่าไรก็ไม่หายเหนื่อย', 'วันนี้คุณเก่งมากแล้วนะ', 'buddha'],
  vi: ['Dạo này tôi hay lo về tương lai và khó ngủ.', 'Bạn đã cố gắng nhiều rồi.', 'laozi'],
};

/** Walks through every screen as a new person would, and calls `visit` on each. */
export async function tour(
  phone: Phone,
  server: DemoServer,
  language: Language,
  visit: (screen: string) => Promise<unknown>,
) {
  const { page, t, tap } = phone;
  const [worry, kindWord, guideId] = SAMPLES[language];
  const row = (name: string) => page.getByRole('button', { name }).first().click();
  const thenBack = async (screen: string) => {
    await visit(screen);
    await tap(t.common.back);
  };

  await page.goto(server.url);
  await phone.button(t.welcome.begin).waitFor();
  await visit('welcome');
  await phone.begin(guideId);
  await visit('today');
  await tap(t.today.share);
  await thenBack('share-card');
  await tap(t.today.breathe);
  await visit('breathe');
  await tap(t.breathe.begin);
  await page.getByText(t.breathe.hold, { exact: true }).waitFor();
  await thenBack('breathe-hold');

  await tap(t.today.write);
  await phone.field(t.write.prompt).fill(worry);
  await page.getByRole('radio').nth(1).click();
  await visit('write');
  await tap(t.support.open);
  await thenBack('support');
  await tap(t.write.submit);
  await phone.field(t.signIn.email).waitFor();
  await visit('sign-in');
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/answers', (route) => held.then(() => route.continue()));
  const email = newEmail();
  await phone.enterCode(email);
  await visit('answer-waiting');
  release();
  await page.getByTestId('reflection').waitFor({ timeout: 180_000 });
  await visit('answer');
  await tap(t.answer.save);
  await tap(t.common.back);
  await tap(t.today.save);
  await visit('today-done');
  await tap(t.reminder.no);

  await phone.tab('Profile');
  await row(t.profile.getPremium);
  await phone.page.getByRole('radio').first().waitFor();
  await visit('paywall');
  await tap(t.paywall.buy);
  await page.getByRole('switch').click();
  await phone.text(t.paywall.welcome).waitFor({ state: 'detached' });
  await visit('profile');
  await row(t.profile.guide);
  await thenBack('guides');
  await row(t.profile.language);
  await thenBack('languages');
  await row(t.about.title);
  await thenBack('about');
  await tap(t.profile.delete);
  await visit('delete-account');
  await tap(t.common.cancel);

  await phone.tab('Journal');
  await tap(t.journal.add);
  await phone.field(t.journal.noteLabel).fill(kindWord);
  await page.getByRole('radio').nth(3).click();
  await visit('note-editor');
  await tap(t.journal.save);
  await visit('journal');
  await page.getByRole('button', { name: kindWord }).click();
  await thenBack('entry');

  await phone.tab('Plaza');
  await phone.field(t.plaza.label).fill(kindWord);
  await tap(t.plaza.post);
  await page.getByRole('listitem').filter({ hasText: kindWord }).first().waitFor();
  await visit('plaza');

  await page.getByRole('button', { name: t.plaza.report, exact: true }).first().click();
  await tap(t.plaza.reasons.other);
  await phone.text(t.plaza.reported).waitFor();
  await server.makeModerator(email);
  await page.reload();
  await phone.tab('Profile');
  await tap(t.moderation.title);
  await page.getByTestId('reported').first().waitFor();
  await thenBack('moderation');

  await tap(t.profile.signOut);
  await page.getByRole('dialog').getByRole('button', { name: t.profile.signOut }).click();
  for (let day = 1; day <= 7; day += 1) {
    await page.clock.setFixedTime(Date.now() + day * 86_400_000);
    await page.reload();
    await phone.settled();
  }
  await phone.text(t.today.wallTitle).waitFor();
  await visit('today-wall');
}
