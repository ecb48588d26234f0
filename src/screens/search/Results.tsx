import { useState } from 'react';
import type { ReactElement } from 'react';
import { SectionHeader } from '../../components/Headers';
import { List } from '../../components/List';
import { Message } from '../../components/Message';
import type { Action } from '../../components/Message';
import { useLibrary } from '../../store';
import type { Answer } from '../../store/searchState';
import { spoken } from '../../utils/text/format';
import type { SearchResult } from '../../utils/search/searchTypes';
import { ui } from '../../utils/wording/ui';
import { HitActions } from './HitActions';
import { OrderSwitch } from './OrderSwitch';
import type { OrderSwitchProps } from './OrderSwitch';
import { ResultEntry } from './ResultEntry';
import type { Leave } from './ResultEntry';
import { ResultRemark } from './ResultRemark';
import { countOf, remarksOn, resultRows } from './resultRows';
import type { ResultRow } from './resultRows';
import { TopicRow } from './TopicRow';
import { useAnswerList } from './useAnswerList';

const PAGE_SIZE = 50;
const words = ui.search;

interface ResultsProps extends Pick<OrderSwitchProps, 'onOrder'> {
  answer: Answer;
  onSearch(query: string, lawId: string | null): void;
  leave: Leave;
}

function summaryOf(result: SearchResult): string {
  const count = countOf(result);
  return spoken(
    ...remarksOn(result).map(remark =>
      spoken(remark.kind === 'elsewhere' && remark.title, remark.message),
    ),
    result.topic && words.topic(result.topic.title),
    count > 0 ? words.spokenCount(count) : words.nothing,
  );
}

export function Results({
  answer,
  onSearch,
  onOrder,
  leave,
}: ResultsProps): ReactElement {
  const library = useLibrary();
  const { result, query, lawId, order } = answer;
  const list = useAnswerList(answer, summaryOf(result));
  const [paged, setPaged] = useState<{ of: SearchResult; count: number }>();
  const shownCount = paged?.of === result ? paged.count : PAGE_SIZE;
  const showMore = (): void => {
    if (shownCount >= result.articles.length) return;
    setPaged({ of: result, count: shownCount + PAGE_SIZE });
  };
  const [moreOf, setMoreOf] = useState<SearchResult>();

  const clearFilter: Action = {
    title: words.clearFilter,
    onPress: () => onSearch(query, null),
  };

  const renderRow = (item: ResultRow): ReactElement => {
    if (item.kind === 'group') {
      return (
        <SectionHeader title={item.title}>
          {item.control === 'order' && (
            <OrderSwitch order={order} onOrder={onOrder} />
          )}
          {item.control === 'together' && (
            <HitActions hits={result.direct} leave={leave} />
          )}
        </SectionHeader>
      );
    }
    if (item.kind === 'nothing') {
      // A notice offers to clear the filter itself, where that would help.
      const law = item.isExplained ? undefined : library.law(lawId ?? '');
      const titles = library.laws.map(({ shortTitle }) => shortTitle);
      // After a pointer to another law, other words would not help.
      const hint =
        result.elsewhere.length > 0 ? undefined : words.onlyTheseLaws(titles);
      return (
        <Message
          icon="search"
          title={words.nothing}
          hint={law ? words.filtered(law.shortTitle) : hint}
          action={law && clearFilter}
        />
      );
    }
    if (
      item.kind === 'topic' ||
      item.kind === 'nearTopics' ||
      item.kind === 'more'
    ) {
      return (
        <TopicRow
          row={item}
          onSearch={onSearch}
          onMore={isOpen => setMoreOf(isOpen ? result : undefined)}
          leave={leave}
        />
      );
    }
    return 'message' in item ? (
      <ResultRemark
        row={item}
        clearFilter={clearFilter}
        onWord={word => onSearch(word, lawId)}
        leave={leave}
      />
    ) : (
      <ResultEntry row={item} leave={leave} />
    );
  };

  return (
    <List
      ref={list}
      testID="results"
      data={resultRows(result, shownCount, moreOf === result)}
      renderRow={renderRow}
      onEndReached={showMore}
    />
  );
}
