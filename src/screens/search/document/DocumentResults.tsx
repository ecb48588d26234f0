import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/Headers';
import { List } from '../../../components/List';
import { Message } from '../../../components/Message';
import { FoldRow } from '../../../components/rows/FoldRow';
import { useActions, useLibrary } from '../../../store';
import type { Answer } from '../../../store/searchState';
import type { DocumentReading } from '../../../utils/search/documentTypes';
import { counted, spoken } from '../../../utils/text/format';
import { documentWords as words } from '../../../utils/wording/screens/document';
import { ui } from '../../../utils/wording/ui';
import { HitActions } from '../HitActions';
import { ResultEntry, type Leave } from '../ResultEntry';
import { ResultRemark } from '../ResultRemark';
import { useAnswerList } from '../useAnswerList';
import { entryOf, tableOf } from './citedEntries';
import { CitedRow } from './CitedRow';
import { DateLine, type DateChoice } from './DateLine';
import { documentRows, type DocumentRow } from './documentRows';
import { UnheldRow } from './UnheldRow';

interface DocumentResultsProps extends Pick<DateChoice, 'onAsOf'> {
  answer: Answer;
  document: DocumentReading;
  onClearFilter(): void;
  leave: Leave;
}

/** What a pasted document cites, as one list from its numbers to today's. */
export function DocumentResults({
  answer,
  document,
  onAsOf,
  onClearFilter,
  leave,
}: DocumentResultsProps): ReactElement {
  const library = useLibrary();
  const { copyText } = useActions();
  const { result, query, asOf } = answer;
  const [unfolded, setUnfolded] = useState<string>();
  const isUnfolded = unfolded === query;
  const entries = document.cited.flatMap(it => entryOf(library, it));
  const title = counted(words.cited, entries.length);
  const summary = spoken(...result.notices.map(it => it.message), title);
  const list = useAnswerList(answer, summary);

  const clearFilter = { title: ui.search.clearFilter, onPress: onClearFilter };
  const renderRow = (row: DocumentRow): ReactElement => {
    switch (row.kind) {
      case 'date':
        return <DateLine document={document} asOf={asOf} onAsOf={onAsOf} />;
      case 'title':
        return (
          <SectionHeader title={title}>
            <HitActions hits={entries.flatMap(it => it.targets)} leave={leave}>
              {document.favorites ? undefined : (
                <Button
                  look="plain"
                  title={words.copy}
                  onPress={() => copyText(tableOf(library, entries))}
                />
              )}
            </HitActions>
          </SectionHeader>
        );
      case 'cited':
        return <CitedRow entry={row.entry} leave={leave} />;
      case 'heading':
        return <ResultEntry row={row} leave={leave} />;
      case 'nothing':
        return <Message icon="search" title={ui.search.nothing} />;
      case 'fold':
        return (
          <FoldRow
            title={words.unheld(document.unheld.length)}
            tone="muted"
            isOpen={isUnfolded}
            onToggle={isOpening => {
              setUnfolded(isOpening ? query : undefined);
              // It is the last line, so what it unfolds would be out of sight.
              if (isOpening) list.current?.moveTo({ row: row.key });
            }}
          />
        );
      case 'unheld':
        return <UnheldRow {...row.document} />;
      default:
        return (
          <ResultRemark row={row} clearFilter={clearFilter} leave={leave} />
        );
    }
  };

  return (
    <List
      ref={list}
      testID="results"
      data={documentRows(result, document, entries, isUnfolded)}
      renderRow={renderRow}
    />
  );
}
