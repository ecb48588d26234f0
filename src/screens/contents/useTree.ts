import { useState } from 'react';
import { useLibrary } from '../../store';
import type { Article, TocNode } from '../../utils/statute/entities';
import type { StackParams } from '../navigation/routes';
import { visibleRows } from './contentsTree';
import type { TreeRow } from './contentsTree';

export type Arrival = StackParams['Contents'];

interface TreeState {
  arrival: Arrival;
  /** How many times the user has been led here. */
  arrivals: number;
  expanded: ReadonlySet<string>;
  /** The node of the article that is open beside the tree. */
  followedId?: string;
}

export interface Tree extends TreeState {
  rows: TreeRow[];
  isAllExpanded: boolean;
  toggle(nodeId: string): void;
  toggleAll(): void;
}

function useNodes(lawId: string): TocNode[] {
  return useLibrary().tocNodes.filter(node => node.lawId === lawId);
}

/** Each arrival, a new `params` object, opens the way to its node and to the marked article. So does each chapter that the text beside it enters. */
export function useTree(
  arrival: Arrival,
  marked: Article | undefined,
  beside: Article | undefined,
): Tree {
  const library = useLibrary();
  const nodes = useNodes(arrival.lawId);

  const opened = (
    before: TreeState | undefined,
    ...ids: (string | undefined)[]
  ): Set<string> =>
    new Set([
      ...(before?.expanded ?? []),
      ...ids.flatMap(id => library.pathTo(id ?? null)).map(node => node.id),
    ]);
  const arrive = (before?: TreeState): TreeState => ({
    arrival,
    arrivals: (before?.arrivals ?? 0) + 1,
    expanded: opened(before, arrival.nodeId, marked?.tocNodeId),
  });
  const [state, setState] = useState<TreeState>(arrive);
  const followedId = beside?.tocNodeId;
  if (state.arrival !== arrival) setState(arrive(state));
  else if (state.followedId !== followedId)
    setState({ ...state, followedId, expanded: opened(state, followedId) });

  const toggle = (nodeId: string): void =>
    setState(before => {
      const expanded = new Set(before.expanded);
      if (!expanded.delete(nodeId)) expanded.add(nodeId);
      return { ...before, expanded };
    });

  const isAllExpanded = nodes.every(node => state.expanded.has(node.id));
  const toggleAll = (): void =>
    setState(before => ({
      ...before,
      expanded: new Set(isAllExpanded ? [] : nodes.map(node => node.id)),
    }));

  const rows = visibleRows(library, nodes, state.expanded);
  return { ...state, rows, isAllExpanded, toggle, toggleAll };
}
