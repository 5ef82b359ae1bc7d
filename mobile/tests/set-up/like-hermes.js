// Every test runs without what Hermes lacks, so that Node cannot hide a use of it.
for (const name of [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
]) {
  delete Intl[name];
}
delete globalThis.crypto;
require('../../shared/i18n/plural-rules');
