import { centred, type Network } from '../../src/sage/safety/network';
import { similarity } from '../../src/sage/vectors';

export interface Embedded {
  embedding: Float32Array;
  crisis: boolean;
}

interface Row {
  input: Float32Array;
  target: number;
}

const MEMBERS = 2;
const UNITS = 96;
const EPOCHS = 30;
const RATE = 0.2;
const DECAY = 1e-4;
/** The share of inputs, and of units, hidden at each step, so that no single cue decides. */
const INPUT_DROPOUT = 0.2;
const UNIT_DROPOUT = 0.3;

/** Seeded, so that the same examples always give the same weights. */
function randomNumbers(): () => number {
  let state = 20_270_106;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function negatedMean(vectors: readonly Float32Array[]): Float32Array {
  return Float32Array.from(
    vectors[0] ?? [],
    (_, at) => -vectors.reduce((sum, vector) => sum + (vector[at] ?? 0), 0) / vectors.length,
  );
}

/** Logistic loss by stochastic gradient descent, with dropout and weight decay. */
function fitMember(rows: readonly Row[], random: () => number): Omit<Network, 'offset'> {
  const kept = (dropout: number): number => (random() < dropout ? 0 : 1 / (1 - dropout));
  const units = Array.from({ length: UNITS }, (_, index) => ({
    weights: Float32Array.from(rows[0]?.input ?? [], () => (random() - 0.5) * 0.2),
    bias: 0,
    output: index % 2 === 0 ? 0.5 : -0.5,
  }));
  let bias = 0;

  for (let epoch = 0; epoch < EPOCHS; epoch += 1) {
    const rate = RATE * (1 - epoch / EPOCHS);
    const order = rows.map((row) => ({ row, rank: random() })).sort((a, b) => a.rank - b.rank);
    for (const { row } of order) {
      const input = row.input.map((value) => value * kept(INPUT_DROPOUT));
      const active = units
        .map((unit) => {
          const scale = kept(UNIT_DROPOUT);
          return {
            unit,
            scale,
            level: scale && scale * (similarity(unit.weights, input) + unit.bias),
          };
        })
        .filter(({ level }) => level > 0);
      const risk = active.reduce((sum, { unit, level }) => sum + unit.output * level, bias);
      const step = rate * (row.target - 1 / (1 + Math.exp(-risk)));
      for (const { unit, scale, level } of active) {
        const { weights } = unit;
        const push = step * unit.output * scale;
        for (let at = 0; at < weights.length; at += 1) {
          weights[at] = (weights[at] ?? 0) + push * (input[at] ?? 0);
        }
        unit.bias += push / 100;
        unit.output += (step * level) / 10;
      }
      bias += step / 10;
    }
    const shrink = Math.exp(-rate * DECAY * rows.length);
    for (const unit of units) {
      unit.weights = unit.weights.map((weight) => weight * shrink);
      unit.output *= shrink ** 0.1;
    }
  }
  return { units, bias };
}

/** The mean of several small networks, which errs less by chance than one large one. */
export function fitNetwork(examples: readonly Embedded[]): Network {
  const random = randomNumbers();
  const offset = negatedMean(examples.map(({ embedding }) => embedding));
  const rows = examples.map(({ embedding, crisis }) => ({
    input: centred(embedding, offset),
    target: crisis ? 1 : 0,
  }));
  const members = Array.from({ length: MEMBERS }, () => fitMember(rows, random));
  return {
    offset,
    units: members.flatMap(({ units }) =>
      units.map((unit) => ({ ...unit, output: unit.output / MEMBERS })),
    ),
    bias: members.reduce((sum, { bias }) => sum + bias, 0) / MEMBERS,
  };
}
