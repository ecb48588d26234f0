import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EntryRow } from '../../../components/rows/EntryRow';
import { useLibrary } from '../../../store';
import { spoken } from '../../../utils/text/format';
import { documentWords as words } from '../../../utils/wording/screens/document';
import { setOf } from '../../navigation/routes';
import type { Leave } from '../ResultEntry';
import type { CitedEntry } from './citedEntries';

interface CitedRowProps {
  entry: CitedEntry;
  leave: Leave;
}

export function CitedRow({ entry, leave }: CitedRowProps): ReactElement {
  const library = useLibrary();
  const { name, status, isInForce, targets, earlierId, note } = entry;
  const [first, ...others] = entry.articles;
  const compare = (): void => {
    if (earlierId) leave().comparison({ earlierId });
  };
  const open = (): void => {
    if (others[0]) leave().articleSet(setOf(targets));
    else if (targets[0]) leave().reader(targets[0]);
    else compare();
  };
  const today = isInForce
    ? { label: name, context: status }
    : {
        overline: `${name} · ${status}`,
        label: first && `→ ${library.nameOf(first)}`,
        context: others[0] && words.andAlso(others.map(it => it.number)),
      };
  return (
    <EntryRow
      {...today}
      isOverlineQuiet
      articleId={first?.id}
      title={first?.caption ?? words.noCounterpart}
      footnote={[words.context(entry.context), note].filter(Boolean).join('\n')}
      onPress={open}
      accessory={
        earlierId !== undefined && (
          <Button
            look="plain"
            variant="barChip"
            title={words.compare}
            label={spoken(words.compare, name)}
            onPress={compare}
          />
        )
      }
    />
  );
}
