import { expect, it } from 'vitest';
import { standardSpeller } from '../../src/sage/relevance/spelling';
import vocabulary from '../../src/sage/relevance/vocabulary.json';

const inStandardSpelling = standardSpeller(vocabulary);

it.each([
  ['Mujhe bahut gussa aata hai', /^मुझे बहुत ग़?ुस्सा आता है$/],
  ['office me koi baat nhi karta', /^office में कोई बात नहीं करता$/],
  ['Toi rat co don, ko ai hieu minh', /^tôi rất cô đơn, không ai hiểu mình$/],
])('restores the spelling of: %s', (typed, standard) => {
  expect(inStandardSpelling(typed)).toMatch(standard);
});

it.each([
  'I am so sad, he can go to the main door',
  'no se que hacer con mi vida',
  'eu nao sei o que fazer, to mal',
  'Tôi buồn quá, ko ai hiểu',
  'मुझे नींद नहीं आती',
  '잠이 안 와요',
  '',
])('leaves alone: %s', (text) => {
  expect(inStandardSpelling(text)).toBe(text);
});
