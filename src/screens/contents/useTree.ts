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
  /** The node that the user last pressed; it and its children animate. */
  toggledId?: string;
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

/** Each arrival, a new `params` object, opens the way to its node and to the marked article. */
export function useTree(arrival: Arrival, marked: Article | undefined): Tree {
  const library = useLibrary();
  const nodes = useNodes(arrival.lawId);

  const arrive = (before?: TreeState): TreeState => {
    const sought = [arrival.nodeId, marked?.tocNodeId]
      .flatMap(id => library.pathTo(id ?? null))
      .map(node => node.id);
    return {
      arrival,
      arrivals: (before?.arrivals ?? 0) + 1,
      expanded: new Set([...(before?.expanded ?? []), ...sought]),
    };
  };
  const [state, setState] = useState<TreeState>(arrive);
  if (state.arrival !== arrival) setState(arrive(state));

  const toggle = (nodeId: string): void =>
    setState(before => {
      const expanded = new Set(before.expanded);
      if (!expanded.delete(nodeId)) expanded.add(nodeId);
      return { ...before, expanded, toggledId: nodeId };
    });

  const isAllExpanded = nodes.every(node => state.expanded.has(node.id));
  const toggleAll = (): void =>
    setState(before => ({
      ...before,
      expanded: new Set(isAllExpanded ? [] : nodes.map(node => node.id)),
      toggledId: undefined,
    }));

  const rows = visibleRows(library, nodes, state.expanded);
  return { ...state, rows, isAllExpanded, toggle, toggleAll };
}
