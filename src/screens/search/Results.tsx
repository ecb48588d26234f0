import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Message } from '../../components/Message';
import type { Action } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { Tappable } from '../../components/Tappable';
import { GUTTER } from '../../components/theme/tokens';
import { useActions, useLibrary } from '../../store';
import { spoken } from '../../utils/format';
import type {
  ArticleOrder,
  SearchNotice,
  SearchResult,
} from '../../utils/searchTypes';
import { ui } from '../../utils/wording/ui';
import type { StackRoute } from '../navigation/addresses';
import { ResultEntry } from './ResultEntry';
import { countOf, resultRows } from './resultRows';
import type { ResultRow } from './resultRows';

const words = ui.search;

interface OrderSwitchProps {
  order: ArticleOrder;
  onOrder(order: ArticleOrder): void;
}

function OrderSwitch({ order, onOrder }: OrderSwitchProps): ReactElement {
  const isByRelevance = order === 'relevance';
  return (
    <Tappable
      role="switch"
      label={words.orderSwitch}
      aria-checked={isByRelevance}
      onPress={() => onOrder(isByRelevance ? 'statute' : 'relevance')}
      style={styles.orderSwitch}
    >
      <Icon name="order" tone="accent" size={14} />
      <AppText variant="small" tone="accent" style={styles.orderName}>
        {isByRelevance ? words.byRelevance : words.byStatute}
      </AppText>
    </Tappable>
  );
}

interface ResultsProps extends OrderSwitchProps {
  result: SearchResult;
  shownCount: number;
  lawId: string | null;
  onFilter(lawId: string | null): void;
  onMore(): void;
  onOpen(route: StackRoute): void;
}

export const Results = memo(function Results({
  result,
  shownCount,
  lawId,
  order,
  onFilter,
  onOrder,
  onMore,
  onOpen,
}: ResultsProps): ReactElement {
  const library = useLibrary();
  const { announce } = useActions();
  const rows = useMemo(
    () => resultRows(result, shownCount),
    [result, shownCount],
  );
  const list = useRef<FlashListRef<ResultRow>>(null);

  useLayoutEffect(() => list.current?.scrollToTop(), [result]);
  useEffect(() => {
    const count = countOf(result);
    const notices = result.notices.map(notice => notice.message);
    announce(
      spoken(...notices, count > 0 ? words.spokenCount(count) : words.nothing),
    );
  }, [announce, result]);

  const clearFilter: Action = {
    title: words.clearFilter,
    onPress: () => onFilter(null),
  };
  const actionOf = ({ action }: SearchNotice): Action | undefined => {
    if (action?.kind !== 'openArticle') return action && clearFilter;
    const article = library.article(action.articleId);
    return (
      article && {
        title:
          ui.reader.open + library.lawOf(article).shortTitle + article.label,
        onPress: () =>
          onOpen({ name: 'Reader', params: { articleId: article.id } }),
      }
    );
  };

  const renderItem = ({ item }: { item: ResultRow }): ReactElement => {
    switch (item.kind) {
      case 'notice':
        return (
          <View style={styles.notice}>
            <Notice
              message={item.notice.message}
              action={actionOf(item.notice)}
            />
          </View>
        );
      case 'group':
        return (
          <SectionHeader title={item.title}>
            {item.hasOrderSwitch && (
              <OrderSwitch order={order} onOrder={onOrder} />
            )}
          </SectionHeader>
        );
      case 'note':
        return (
          <AppText variant="caption" tone="muted" style={styles.note}>
            {item.text}
          </AppText>
        );
      case 'nothing': {
        const law = library.law(lawId ?? '');
        const titles = library.laws.map(({ shortTitle }) => shortTitle);
        return (
          <Message
            icon="search"
            title={words.nothing}
            hint={
              law ? words.filtered(law.shortTitle) : words.onlyTheseLaws(titles)
            }
            action={law && clearFilter}
          />
        );
      }
      default:
        return <ResultEntry row={item} onOpen={onOpen} />;
    }
  };

  return (
    <List
      ref={list}
      testID="results"
      // A keyboard must be able to scroll a long notice, which holds no control.
      tabIndex={0}
      data={rows}
      renderItem={renderItem}
      onEndReached={onMore}
    />
  );
});

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER },
  note: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  orderSwitch: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  orderName: { flexShrink: 1 },
});
