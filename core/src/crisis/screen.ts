const PHRASES = [
  ['죽고 싶', '자살'],
  ['want to die', 'kill myself', 'end my life', 'suicid'],
  ['死にたい', '自殺'],
  ['不想活', '自杀'],
  ['quiero morir', 'matarme'],
  ['quero morrer', 'me matar'],
  ['मरना चाहत', 'आत्महत्या'],
  ['อยากตาย', 'ฆ่าตัวตาย'],
  ['muốn chết', 'tự tử'],
].flat();

/** Whether a text, in any of the nine languages, says that someone is in danger. */
export function signalsCrisis(text: string): boolean {
  const plain = text.normalize('NFC').toLowerCase();
  return PHRASES.some((phrase) => plain.includes(phrase));
}
