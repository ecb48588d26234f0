import {
  hiddenLayer,
  type Network,
  outputLayer,
} from '../../src/services/search/relevance';
import { round } from './numbers';
import { type Random, shuffled } from './random';

const HIDDEN_UNITS = 16;
const EPOCHS = 3;
const FIRST_STEP = 0.005;

export interface Sample {
  evidence: number[];
  /** From 0 to 1, for each output, where it is known. */
  targets: (number | undefined)[];
  importance: number;
}

function descend(row: number[], inputs: readonly number[], step: number): void {
  for (let at = 0; at < inputs.length; at++)
    (row[at] as number) -= step * (inputs[at] as number);
  (row[inputs.length] as number) -= step;
}

/** Stochastic gradient descent on the cross-entropy, with a step that falls to zero. */
export function fitNetwork(
  samples: readonly Sample[],
  random: Random,
): Network {
  const rows = (count: number, inputs: number): number[][] =>
    Array.from({ length: count }, () =>
      Array.from(
        { length: inputs + 1 },
        () => (2 * random() - 1) * Math.sqrt(3 / inputs),
      ),
    );
  const network = {
    hidden: rows(HIDDEN_UNITS, samples[0]?.evidence.length ?? 0),
    outputs: rows(samples[0]?.targets.length ?? 0, HIDDEN_UNITS),
  };
  const order = shuffled(samples, random);
  const steps = EPOCHS * order.length;
  for (let done = 0; done < steps; done++) {
    const { evidence, targets, importance } = order[
      done % order.length
    ] as Sample;
    const step = FIRST_STEP * importance * (1 - done / steps);
    const hidden = hiddenLayer(network, evidence);
    const errors = outputLayer(network, hidden).map(
      (chance, at) => chance - (targets[at] ?? chance),
    );
    network.hidden.forEach((row, unit) => {
      if (hidden[unit] === 0) return;
      const error = errors.reduce(
        (sum, e, at) => sum + e * (network.outputs[at]?.[unit] ?? 0),
        0,
      );
      descend(row, evidence, step * error);
    });
    network.outputs.forEach((row, at) =>
      descend(row, hidden, step * (errors[at] as number)),
    );
  }
  const rounded = (layer: number[][]): number[][] =>
    layer.map(row => row.map(weight => round(weight, 3)));
  return { hidden: rounded(network.hidden), outputs: rounded(network.outputs) };
}
