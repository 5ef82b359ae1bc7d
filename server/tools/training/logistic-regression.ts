import { shuffled } from './shuffled';
import { softmax } from '../../src/sage/softmax';
import { similarity } from '../../src/sage/vectors';

interface Example {
  values: ArrayLike<number>;
  /** Each class's share of the example, such as `[0, 1]`. A total above 1 makes it count more. */
  target: readonly number[];
}

interface LinearModel {
  /** One row of weights for each class. */
  weights: Float64Array[];
  biases: number[];
}

interface FitOptions {
  featureCount: number;
  /** The L2 penalty on the summed loss: scikit-learn's `1 / C`. */
  penalty: number;
}

const EPOCHS = 30;

function addTo(row: Float64Array, values: ArrayLike<number>, factor: number): void {
  for (let at = 0; at < values.length; at += 1) {
    row[at] = (row[at] ?? 0) + factor * (values[at] ?? 0);
  }
}

/**
 * Multinomial logistic regression, by stochastic gradient descent. Rows should be about one unit
 * long and centred: raw sentence embeddings share most of their direction and fit slowly.
 */
export function fitLogistic(examples: readonly Example[], options: FitOptions): LinearModel {
  const { featureCount, penalty } = options;
  const biases = (examples[0]?.target ?? []).map(() => 0);
  const weights = biases.map(() => new Float64Array(featureCount));

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    const rate = 0.5 * (1 - epoch / EPOCHS) ** 2;
    // The penalty shrinks every weight at each step, so it is kept as one factor until the end.
    let shrink = 1;
    for (const example of shuffled(examples, epoch + 1)) {
      const total = example.target.reduce((sum, share) => sum + share, 0);
      const chances = softmax(
        weights.map(
          (row, index) => shrink * similarity(row, example.values) + (biases[index] ?? 0),
        ),
      );
      shrink *= 1 - (rate * penalty) / examples.length;
      for (const [index, row] of weights.entries()) {
        const step = rate * ((example.target[index] ?? 0) - total * (chances[index] ?? 0));
        addTo(row, example.values, step / shrink);
        biases[index] = (biases[index] ?? 0) + step / 10;
      }
    }
    for (const row of weights) row.set(row.map((weight) => weight * shrink));
  }
  return { weights, biases };
}

/** A prediction for every item, in order, each from a model that was fitted without it. */
export function crossValidate<Item, Prediction>(
  items: readonly Item[],
  folds: number,
  fit: (training: Item[]) => (item: Item) => Prediction,
): Prediction[] {
  const order = shuffled([...items.entries()], 1);
  const predictions = new Array<Prediction>(items.length);
  for (let fold = 0; fold < folds; fold += 1) {
    const predictOne = fit(order.filter((_, at) => at % folds !== fold).map(([, item]) => item));
    for (const [index, item] of order.filter((_, at) => at % folds === fold)) {
      predictions[index] = predictOne(item);
    }
  }
  return predictions;
}
