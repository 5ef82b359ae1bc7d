import type { ByLanguage, Language } from '@daily-wisdom/core/languages';
import { CODE_MINUTES } from './codes';

/** Model-translated from the English. */
const WORDING: ByLanguage<{ subject: string; opening: string; closing: string }> = {
  ko: {
    subject: 'Daily Wisdom 로그인 코드',
    opening: '앱에 아래 코드를 입력해 주세요.',
    closing: `이 코드는 ${CODE_MINUTES}분 동안 한 번만 쓸 수 있어요. 요청하신 적이 없다면 이 메일은 무시하셔도 돼요.`,
  },
  en: {
    subject: 'Your Daily Wisdom sign-in code',
    opening: 'Enter this code in the app:',
    closing: `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
  },
  ja: {
    subject: 'Daily Wisdom のログインコード',
    opening: 'アプリに次のコードを入力してください。',
    closing: `このコードは${CODE_MINUTES}分間、一度だけ使えます。お心当たりがない場合は、このメールを無視してください。`,
  },
  zh: {
    subject: '你的 Daily Wisdom 登录验证码',
    opening: '请在应用中输入以下验证码：',
    closing: `验证码${CODE_MINUTES}分钟内有效，仅可使用一次。如果不是你本人操作，请忽略这封邮件。`,
  },
  es: {
    subject: 'Tu código de acceso a Daily Wisdom',
    opening: 'Escribe este código en la aplicación:',
    closing: `Sirve una sola vez, durante ${CODE_MINUTES} minutos. Si no lo pediste, puedes ignorar este correo.`,
  },
  pt: {
    subject: 'Seu código de acesso ao Daily Wisdom',
    opening: 'Digite este código no aplicativo:',
    closing: `Ele vale uma única vez, por ${CODE_MINUTES} minutos. Se você não pediu o código, pode ignorar este e-mail.`,
  },
  hi: {
    subject: 'आपका Daily Wisdom साइन-इन कोड',
    opening: 'ऐप में यह कोड डालें:',
    closing: `यह कोड ${CODE_MINUTES} मिनट तक, केवल एक बार काम करेगा। अगर आपने इसे नहीं माँगा था, तो इस ईमेल को अनदेखा कर दें।`,
  },
  th: {
    subject: 'รหัสเข้าสู่ระบบ Daily Wisdom ของคุณ',
    opening: 'กรอกรหัสนี้ในแอป',
    closing: `รหัสนี้ใช้ได้ครั้งเดียวภายใน ${CODE_MINUTES} นาที หากคุณไม่ได้ขอรหัส ไม่ต้องสนใจอีเมลนี้`,
  },
  vi: {
    subject: 'Mã đăng nhập Daily Wisdom của bạn',
    opening: 'Hãy nhập mã này vào ứng dụng:',
    closing: `Mã chỉ dùng được một lần, trong ${CODE_MINUTES} phút. Nếu bạn không yêu cầu mã, hãy bỏ qua email này.`,
  },
};

export function codeMail(code: string, language: Language): { subject: string; text: string } {
  const { subject, opening, closing } = WORDING[language];
  return { subject, text: `${opening}\n\n${code}\n\n${closing}\n` };
}
