/** A network with one hidden layer. Each row holds a unit's weight for each of its inputs, then its bias. */
export interface Network {
  hidden: number[][];
  /** The row for being on the subject, then the row for answering the query. */
  outputs: number[][];
}

/** What the fit settles besides the topics' weights. */
export interface RelevanceModel extends Network {
  /** An article shows from this chance of being on the subject. */
  showFrom: number;
  /** Another law is named from this chance that it governs, */
  nameFrom: number;
  /** and from this multiple of the chance that our best article answers. */
  nameAgainst: number;
}

export interface Chances {
  onSubject: number;
  answers: number;
}

function sum(row: readonly number[], inputs: readonly number[]): number {
  const { length } = inputs;
  let total = row[row.length - 1] as number;
  for (let at = 0; at < length; at++) {
    total += (row[at] as number) * (inputs[at] as number);
  }
  return total;
}

export function hiddenLayer(
  { hidden }: Network,
  evidence: readonly number[],
): number[] {
  return hidden.map(row => Math.max(0, sum(row, evidence)));
}

export function outputLayer(
  { outputs }: Network,
  hidden: readonly number[],
): number[] {
  return outputs.map(row => 1 / (1 + Math.exp(-sum(row, hidden))));
}

/** The network for the inputs that follow these, which all of a query's candidates share. */
export function given(network: Network, shared: readonly number[]): Network {
  const hidden = network.hidden.map(row => {
    const rest = row.slice(shared.length);
    rest[rest.length - 1] = sum(row, shared);
    return rest;
  });
  return { hidden, outputs: network.outputs };
}

/** Orders articles best first: likely to answer, and safely on the subject. */
export function byMerit(a: Chances, b: Chances): number {
  return b.answers * b.onSubject - a.answers * a.onSubject;
}

export function judge(network: Network, evidence: readonly number[]): Chances {
  const hidden = hiddenLayer(network, evidence);
  const [onSubject = 0, answers = 0] = outputLayer(network, hidden);
  // What answers a query is on its subject.
  return { onSubject: Math.max(onSubject, answers), answers };
}
