import { expect, it } from 'vitest';
import { softmax } from '../../src/sage/softmax';
import { similarity } from '../../src/sage/vectors';
import { crossValidate, fitLogistic } from '../../tools/training/logistic-regression';

it('fits the rate at which each class occurs', () => {
  const examples = Array.from({ length: 400 }, (_, at) => ({
    values: [at < 200 ? 1 : -1],
    target: at < 160 || at >= 380 ? [1, 0] : [0, 1],
  }));
  const { weights, biases } = fitLogistic(examples, { featureCount: 1, penalty: 0.1 });
  const chance = (value) =>
    softmax(weights.map((row, at) => similarity(row, [value]) + biases[at]));
  expect(chance(1)[0]).toBeCloseTo(0.8, 1);
  expect(chance(-1)[0]).toBeCloseTo(0.1, 1);
});

it('predicts every item, in order, without having trained on it', () => {
  const items = [...'abcdefghij'];
  const results = crossValidate(items, 5, (training) => (item) => [item, training.includes(item)]);
  expect(results).toEqual(items.map((item) => [item, false]));
});
