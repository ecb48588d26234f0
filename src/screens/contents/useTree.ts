import { useCallback, useMemo, useState } from 'react';
import { useLibrary } from '../../store';
import { treeRows, visibleRows } from './contentsTree';
import type { TreeRow } from './contentsTree';
import type { Article, TocNode } from '../../utils/statute/entities';
import type { StackParams } from '../navigation/routes';

type Arrival = StackParams['Contents'];

interface TreeState {
  arrival: Arrival;
  expanded: ReadonlySet<string>;
  /** The node that the user last pressed; it and its children animate. */
  toggledId?: string;
}

interface Tree {
  rows: TreeRow[];
  expanded: ReadonlySet<string>;
  toggledId?: string;
  isAllExpanded: boolean;
  toggle(node: TocNode): void;
  toggleAll(): void;
}

/** Each arrival, a new `params` object, opens the way to its node and to the current article. */
export function useTree(arrival: Arrival, current: Article | undefined): Tree {
  const library = useLibrary();
  const allRows = useMemo(
    () => treeRows(library, arrival.lawId),
    [library, arrival.lawId],
  );
  const nodeIds = useMemo(
    () => allRows.filter(row => row.kind === 'node').map(row => row.key),
    [allRows],
  );

  const arrive = (expanded: Iterable<string>): TreeState => {
    const sought = [arrival.nodeId, current?.tocNodeId].flatMap(id =>
      library.pathTo(id ?? null),
    );
    return {
      arrival,
      expanded: new Set([...expanded, ...sought.map(node => node.id)]),
    };
  };
  const [stored, setState] = useState(() => arrive([]));
  const state = stored.arrival === arrival ? stored : arrive(stored.expanded);
  if (state !== stored) setState(state);
  const { expanded, toggledId } = state;

  const toggle = useCallback(
    ({ id }: TocNode) =>
      setState(before => {
        const after = new Set(before.expanded);
        if (!after.delete(id)) after.add(id);
        return { ...before, expanded: after, toggledId: id };
      }),
    [],
  );

  const isAllExpanded = nodeIds.every(id => expanded.has(id));
  const toggleAll = useCallback(
    () =>
      setState({ arrival, expanded: new Set(isAllExpanded ? [] : nodeIds) }),
    [arrival, isAllExpanded, nodeIds],
  );

  return {
    rows: useMemo(() => visibleRows(allRows, expanded), [allRows, expanded]),
    expanded,
    toggledId,
    isAllExpanded,
    toggle,
    toggleAll,
  };
}
