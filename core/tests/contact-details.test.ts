import { expect, test } from 'vitest';
import { hasContactDetails } from '../src/contact-details';

// Model-written and model-labelled.
const REFUSED = {
  links: [
    'read HTTP://calm.example/now',
    'www.softlanding.life helped',
    'my songs are on quietsongs.net.',
    'Try GentleMornings.COM today',
    'bit.ly/3kWarm',
    't.me/nightowls',
    'visit slowdays.in for more',
    'entra en respira.es y verás',
    'dá uma olhada em acolher.com.br',
    'ghé xem annhien.vn nha',
    '여기 좋아요 maumcare.co.kr',
    '詳しくはyasashii.jpまで',
    '来163.com看看吧',
    'ลองเข้า jaidee.me ดูนะ',
    'यहाँ पढ़ें suvichar.in पर',
    'ｋｏｋｏｒｏ．ｃｏｍを見て',
    '看看nuanxin。com',
    'soft\u200blight.c\u200bom',
  ],
  'addresses, plain or spelled out': [
    'write to r.okafor+hi@mail.example',
    'メールは yuki＠example．jp へ',
    'mina @ example.org',
    'find me at kindwords dot com',
    'joy(at)example(dot)org',
    'joy [at] example [.] com',
    'lucia arroba correo punto com',
    'fala comigo: bia ponto com',
    'hoa cham com nhe',
    'haru 닷컴으로 와요',
    'im sunny99 at gmail',
  ],
  'phone numbers': [
    'text 415.555.0188 anytime',
    '555-0199 if you are local',
    '+44 7700 900456',
    'appelle 06.12.34.56.78',
    'llámame al 612.345.678',
    'whats 612 34 56 78',
    'zap 21 9 8765-4321',
    'call karo 9876543210',
    'नंबर ९८१२३ ४५६७०',
    'โทร ๐๙๑-๒๓๔-๕๖๗๐',
    '０７０ー１２３４ー５６７８',
    '01023456789 문자주세요',
    '9123 4567 打给我',
    'sđt 0987.654.321',
    '5️⃣5️⃣5️⃣0️⃣1️⃣2️⃣3️⃣4️⃣7️⃣9️⃣',
    'four one five, no wait: four one five five five five zero one eight eight',
    '공일공 이삼사오 육칠팔구',
    '电话幺三八零零一三八零零零',
    'on 3/4/2027 ring 202-555-0175',
  ],
  'messenger handles': [
    'follow @soft.mornings',
    'my insta is quiet_owl',
    'LINE ID: sakurachan',
    '카톡 아이디 bomnal',
    '加微信nuan2027',
    'แอดไลน์ ploy_22 มานะ',
  ],
};

const ALLOWED = {
  'dates and times': [
    'Sober since 2019-08-14 and still here',
    '2027. 3. 2. 새 학기 화이팅',
    '20270101 새해 복 많이 받아요',
    '12/31/2026 23:59 I promised myself peace',
    'del 1/3-15/3 estuve mal, ya no',
    '๑๓/๐๔/๒๕๗๐ สุขสันต์วันสงกรานต์',
    'night shift 22:00-06:30, I see you',
    'ทำงาน 08.00-17.30 น. เก่งมาก',
    '2020-2024 were hard. 2025 2026 2027 got lighter',
    'up @5am again, we can do this',
  ],
  verses: [
    'Matthew 11:28-30 and John 14:27',
    'Gita 2.47 2.48 6.5-6 keep me going',
    '論語15.24をあなたに',
    'Dhammapada v. 153-154, Tao ch. 8',
  ],
  'other numbers': [
    '1,000,000,000 hugs',
    '8.000.000.000 de pessoas e só uma é você',
    'te mando 10 000 000 de abrazos',
    '100000000번 응원해요',
    'count with me 1 2 3 4 5 6 7 8 9 10',
    'ten nine eight seven six five four three two one, breathe',
    'breathe 4-7-8 4-7-8 4-7-8',
    '233333333 笑一个',
    '55555 55555 ตลกดี',
    '1日1000-2000歩でも十分',
    '하루하루 이 일 저 일 수고했어요',
    '一二三，加油！十之八九会好的',
  ],
  helplines: [
    'call 988 if tonight is too heavy',
    'Samaritans 116 123',
    'つらい時は0120-279-338へ',
    'Línea de la Vida 800 911 2000',
  ],
  'missing spaces and everyday words': [
    'Rest now.You earned it.Love yourself',
    'it gets better.it really does.love you all',
    'be kind.to yourself too',
    'Respira.No pasa nada.es solo un día',
    'Tudo passa.Com fé e paciência',
    'himmat rakho.me tumhare saath hu',
    'moi chuyen se on.co len',
    'wait...come back...net worth is not self worth',
    'P.S. it is 2 a.m. in the U.S.A. and Dr.Li says sleep',
    'ánimo a tod@s mis amig@s',
    'Bottom line: you matter',
    'I deleted instagram 30 days ago and feel lighter',
    'Look at the dot coming over the hill',
    '(^_^)/ @_@ ฅ^•ﻌ•^ฅ',
  ],
};

test.each(Object.entries(REFUSED))('finds %s', (_kind, messages) => {
  expect(messages.filter((message) => !hasContactDetails(message))).toEqual([]);
});

test.each(Object.entries(ALLOWED))('lets through %s', (_kind, messages) => {
  expect(messages.filter(hasContactDetails)).toEqual([]);
});
