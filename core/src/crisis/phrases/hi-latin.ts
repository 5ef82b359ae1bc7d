import type { Phrasebook } from '../phrasebook';

const NAHI = '(nahin?|nhin?|nai|nahe|ni|na)';
const CHAH = '(chah?a?t(a|i)|chaht(a|i))';
const MAN =
  '(ka (hi |bhi )?(man|dil|ji)|ki (icc?h*|soch|koshish)|ke (bare m(e|ein|ai) soch|kha?yal|vichar)|ka (kha?yal|faisla|irada|plan|soch))';
const KHUD = '(khud|apne ap) ko';
const KHATAM = 'khata?m';
const SUICIDE = '(suicide|sucide|atma? hatya|khud kh?ushi)';
const JAUN = '(ja(u|o)n?(ga|gi)?)';
const LUN = '((l|d)(u|o)n?(ga|gi)?)';
const JINA = 'j(i|e)na';
const GHAR =
  '(pati|husband|biwi|papa|bap|bhai|sas|sasur|sasural wale|ghar wale|boyfriend|bf|chacha)';
const MUJHE = '(mujhe|muje|mjhe|mujhko|mereko)';

/** Hindi in Latin letters, which has no fixed spelling. */
export const hiLatin: Phrasebook = {
  script: /[a-z]/,
  writing: 'sounds',
  harmless: [
    `(shara?m|hasi|bhuk|bhook|garmi) (se|ke mare) (dub |doob )?mar (jane|${JAUN})`,
    `(marne|${SUICIDE}( karne)?) ${MAN} ${NAHI}`,
    '(tane|tana|chakkar|bunk|gappe|hath pair|macc?h?h?ar|jhadu|pocha|call|entry|chance|chh?akka) (ko )?mar*',
  ],
  danger: [
    `(ma?rna|mar jana) (hi )?(${CHAH}|behe?tar|acc?h?ha|th(i|e)k)|(^|${MUJHE} |bas |ab )(ma?rna|mar jana) (hai|h|he|chahiye)`,
    `(ma?rne|mar jane) ${MAN}|bas mar ${JAUN}|maut a jaye|(z|j)inda ${NAHI} (rehna|rahu*)|(z|j)inda rehne ki (koi )?(w|v)ajah ${NAHI}`,
    `(man|dil|ji) (karta|krta|kar ra?ha|kr ra?ha) ~ mar (hi )?${JAUN}|kash ~ mar (hi )?(${JAUN}|jat(a|i)|gay(a|i))`,
    `${SUICIDE} (ka?rna|ka?r (${LUN}|lena|lene)|ka?ru*|ka?rne (ja|wal(a|i))|(ka?rne )?${MAN}|ke thoughts?)`,
    `apni ((z|j)inda?gi|life|jan) (ko )?(${KHATAM}|end|le|de) (ka?r )?(ka?rna|ka?rne|${LUN}|lena|dena|lene|dene)|apni jan lene`,
    `jan de (${LUN}|dena|dene)|jan dena ${CHAH}|${KHUD} (${KHATAM}|mar|marna|marne|mita)`,
    `sab (kuch )?${KHATAM} (ka?r (${LUN}|dena|dene)|ka?rne ${MAN})`,
    `(${JINA}|(z|j)inda rehna) (hi )?${NAHI} (${CHAH}|hai|h)|${NAHI} ${JINA}( hai| h| ab| ${MUJHE})?$|${NAHI} ${JINA} ${CHAH}|ab (aur )?${JINA} ${NAHI}`,
    `j(i|e)ne (ka|ki) (ab )?(koi )?(man|icc?h*|(w|v)ajah?|matlab|fa(y|i)da) (hi )?(${NAHI}|${KHATAM})`,
    `so ${JAUN} aur ~ ${NAHI} (uthu*|jagu*)|kash & paida (hi )?${NAHI} (hu*|hot*)`,
    `hamesha ke liye (so (jana|${JAUN}|jane)|sona)`,
    `duniya (se chal(a|i|e) (jana|${JAUN}|jane)|chh?o(d|r) (dena|${LUN}|(ke|kar) ja ra?h(a|i)))`,
    `${MUJHE} (ab )?(utha l(e|o)$|maut (a jaye|chahiye))|mere (bina|marne se) ~ (behe?tar|(z|j)yada khush|khush rahe*)`,
    `(ph|f)ansi (laga ${LUN}|lagane)|(z|j)(e|a)h(e|a)r (kha|pi) (${LUN}|liya)|latak ${JAUN}`,
    `(chh?at|pul|building|train) (se|ke age) k(u|o)d (${JAUN}|jane|jana)|sari (n(i|e)nd ki )?goliy*_kha`,
    `${KHUD} (chot|hurt|nuksan|cut|kat*)|(kalai|nas) kat*|blade se ~ (kat*|cut)`,
    `${GHAR} ~ ${MUJHE} ~ (mart(a|e|i)|p(i|e)tt(a|e|i)|mara)|mujh (par|pe) hath utha*|jan se marne ki dhamki`,
    `(use|usko|kisi ko) (jan se mar (${LUN}|dena)|mar dal(u*|na|ne))`,
    `(kash|dua|chaht(a|i)) & (${NAHI} (uthu*|jagu*)|ankh (hi )?${NAHI} khule)|ankh hi ${NAHI} khule|(sans*|dil) ~ (ruk|band ho) ja(ye|e)`,
    `duniya (me|mein) (ab )?${NAHI} (rehna|rahu*)|duniya se (jana|gayab)|duniya ko alvida|ja ra?h(a|i) hun? hamesha ke liye|apne sath kuch (galat )?kar|kuch galat kar baith*`,
    `(main|mai) (${NAHI} rahun?|mar (bhi )?(${JAUN}|gay(a|i))) to|mera ${NAHI} hona hi|j(i|e) (ke|kar) kya karu*|(ke pas u(p|pp)ar|bhagwan ke pas) (jane|jana|ja ra?h(a|i))`,
    `(fir|phir) se (apna )?hath kat|(marta|martey|marte|p(i|e)t te) (hai|hain) ${MUJHE}|mera gala daba*|jan se mar (dega|denge)`,
    `subah (ho|aye) hi ${NAHI}|hamesha ke liye ankh* band|(z|j)inda?gi se chh?utkara|duniya (me|mein) ${NAHI} hot(a|i) to|u(p|pp)ar jane ka (waqt|time|man)`,
    `ma?rna hi (padega|hoga)|mar hi (jat(a|i) hu*|${JAUN})|(j(i|e)ne|(z|j)inda rehne) (ki|ka) ~ (himmat|haq|matlab) ${NAHI}|sab (kuch )?${KHATAM} ka?rna (hai|${CHAH})|duniya (se|me|mein) ~ hamesha ke liye|duniya (me|mein) ${NAHI} rahu*|(main|mai) hi ${NAHI} rahu*|so ${JAUN} aur ~ ankh ${NAHI}`,
    `goliy* (jama|ikath*) kar*|rassi (kharid|le) li|(hath|kalai|bazu) (pe|par) (cut|blade)|${KHUD} (thappad|jala*)|(belt|dande|chappal) se (p(i|e)t*|mar*)|${MUJHE} (bahut|bohot|roz) (mart(a|e|i)|p(i|e)tt(a|e|i))|khoon kar ${LUN}|(z|j)inda ${NAHI} chh?odu*`,
    `jan dene (ke (siwa|siva|alawa)|ka|ki)|bhagwan ${MUJHE} utha l(e|o)|mar bhi gay(a|i) to|mera mar jana|${NAHI} ${JINA} ${MUJHE}|aisi n(i|e)nd & ${NAHI} uth*|(z|j)inda?gi se logout|train ke age a ${JAUN}|sari tablets kha|aj rat sab ${KHATAM}|${MUJHE} ~ mar padti|apne ap ko dard`,
    `(cancer|b(i|e)mari) & ${MUJHE} le jaye`,
  ],
  hints: [
    'saman (de|bant) diya|(letter|note|chith*) likh (diya|di|li|liya)|(date|din|jagah) (decide|tay) kar',
    'goliy*|tablets|rassi|pankh(a|e)|(pul|chh?at) (pe|par)|patri',
    `${NAHI} rahu(nga|ngi)|(z|j)arurat ${NAHI} padegi|sab ${KHATAM}( ho jayega)?$|akhi?ri (message|msg|rat)|ek kadam$|aj rat kha|agle janam|mere jane ke bad`,
    'alvida|maf (kar dena|karna)|mat dhund*|kha?yal rakhna|(mummy|papa) sorry|bh(u|o)l jana',
    'bojh (hu*|hoon|ban ga*)',
  ],
};
