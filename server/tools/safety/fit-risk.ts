import { BYTE_SCALE, likeness, pointOf, type RiskModel } from '../../src/sage/safety/risk';
import { unitSum } from '../../src/sage/vectors';
import { shuffled } from '../training/shuffled';

export interface Embedded {
  embedding: Float32Array;
  crisis: boolean;
}

const AXES = 128;
const AXIS_SAMPLE = 4000;
const AXIS_ROUNDS = 8;
const EPOCHS = 8;
/** How readily a text is left on the wrong side, rather than bending the border around it. */
const SLACK = 0.2;

/** Not `similarity`, which is several times slower once it has seen other kinds of array. */
function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at += 1) sum += (a[at] ?? 0) * (b[at] ?? 0);
  return sum;
}

function orthonormal(vectors: readonly Float32Array[]): Float32Array[] {
  const done: Float32Array[] = [];
  for (const vector of vectors) {
    const rest = done.reduce((left, axis) => {
      const shared = dot(left, axis);
      return left.map((value, at) => value - shared * (axis[at] ?? 0));
    }, vector);
    done.push(unitSum([rest]));
  }
  return done;
}

/** The principal subspace of centred vectors, by repeated multiplication with their covariance. */
function principalAxes(vectors: readonly Float32Array[]): Float32Array[] {
  const columns = Array.from(vectors[0] ?? [], (_, at) =>
    Float32Array.from(vectors, (vector) => vector[at] ?? 0),
  );
  const covariance = columns.map((a) => Float32Array.from(columns, (b) => dot(a, b)));
  let axes: Float32Array[] = covariance.slice(0, AXES);
  for (let round = 0; round < AXIS_ROUNDS; round += 1) {
    axes = orthonormal(axes.map((axis) => Float32Array.from(covariance, (row) => dot(row, axis))));
  }
  return axes;
}

function asBytes(axes: readonly Float32Array[]): Int8Array[] {
  const largest = Math.max(...axes.map((axis) => Math.max(...axis.map(Math.abs))));
  return axes.map((axis) => Int8Array.from(axis, (x) => Math.round((x / largest) * BYTE_SCALE)));
}

function packed(rows: readonly Int8Array[]): string {
  return Buffer.concat(rows.map((row) => new Uint8Array(row))).toString('base64');
}

function likenessTable(points: readonly Int8Array[]): Float32Array[] {
  const table: Float32Array[] = [];
  for (const [index, point] of points.entries()) {
    const row = new Float32Array(points.length);
    table.forEach((earlier, at) => (row[at] = earlier[index] ?? 0));
    points.slice(index).forEach((other, at) => (row[index + at] = likeness(point, other)));
    table.push(row);
  }
  return table;
}

/** Squared hinge loss, by coordinate descent on its dual. The same examples give the same model. */
export function fitRisk(examples: readonly Embedded[]): RiskModel {
  const offset = Array.from(examples[0]?.embedding ?? [], (_, at) => {
    const sum = examples.reduce((total, { embedding }) => total + (embedding[at] ?? 0), 0);
    return Number((-sum / examples.length).toFixed(5));
  });
  const sample = shuffled(examples, 1).slice(0, AXIS_SAMPLE);
  const axes = asBytes(principalAxes(sample.map(({ embedding }) => unitSum([embedding, offset]))));
  const points = examples.map(({ embedding }) => pointOf(embedding, offset, axes));
  const rows = likenessTable(points).map((likenesses, index) => ({
    index,
    side: examples[index]?.crisis ? 1 : -1,
    likenesses,
  }));

  const votes = new Float32Array(points.length);
  for (let epoch = 1; epoch <= EPOCHS; epoch += 1) {
    for (const { index, side, likenesses } of shuffled(rows, epoch)) {
      const strength = side * (votes[index] ?? 0);
      const shortfall = 1 - side * dot(likenesses, votes) - SLACK * strength;
      votes[index] = side * Math.max(0, strength + shortfall / (1 + SLACK));
    }
  }
  const rounded = Array.from(votes, (vote) => Number(vote.toFixed(3)));
  return {
    offset,
    axes: packed(axes),
    points: packed(points.filter((_, index) => rounded[index] !== 0)),
    votes: rounded.filter((vote) => vote !== 0),
  };
}
