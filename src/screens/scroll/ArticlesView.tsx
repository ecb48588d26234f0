import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import type { Place } from '../../components/place/place';
import { BarButton } from '../../components/scroll/BarButton';
import { useTheme } from '../../components/theme/Theme';
import { useActions } from '../../store';
import { useFind } from '../../store/findState';
import { Observable } from '../../utils/observable';
import { useArticleSelection } from '../../store/selection';
import type { Excerpt } from '../../utils/statute/citation';
import type { Article } from '../../utils/statute/entities';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { ui } from '../../utils/wording/ui';
import { useBackKey } from '../navigation/useBackKey';
import { useMarkInList } from '../navigation/useMarkInList';
import { useOpen } from '../navigation/useOpen';
import { QuotePanel } from '../quoting/QuotePanel';
import { TextSizeButton } from '../reader/TextSizeButton';
import { ArticleList } from './ArticleList';
import { Crumb } from './Crumb';
import { FindBar } from './FindBar';
import type { ScrollRow } from './scrollRows';
import { ShareSetButton } from './ShareSetButton';

const words = scrollWords.select;

interface ArticlesViewProps {
  title: string;
  articles: readonly Article[];
  rows: readonly ScrollRow[];
  /** Names the law or the set, whose selection outlasts the screen. */
  scope: string;
  /** The article at which it opens, and where in or above that. */
  first: Article;
  start?: Place;
  /** Not a whole law. Its selection starts with every article. */
  isSet?: boolean;
  /** Cited paragraphs and items, by article id. They start out picked. */
  cited?: Record<string, number[]>;
  /** The user scrolled to this row in reading, not in looking for words or selecting. */
  onRead?(row: ScrollRow, character?: number): void;
}

/** Many articles as one scroll, with 查找 and 选择. */
export function ArticlesView({
  title,
  articles,
  rows,
  scope,
  first,
  start,
  isSet,
  cited,
  onRead,
}: ArticlesViewProps): ReactElement {
  const open = useOpen();
  const { isCramped } = useTheme();
  const { addFavorites } = useActions();
  // Outside React's state, so that scrolling redraws only the breadcrumb.
  const [inView] = useState(() => new Observable(first));
  const [scrolledTo] = useState(() => new Observable(first));
  const find = useFind(articles, () => scrolledTo.get());
  const selection = useArticleSelection(scope);
  const { found } = find;
  const { chosen } = selection;
  const hasAll = chosen?.size === articles.length;
  const all = (): Excerpt[] =>
    articles.map(article => ({
      article,
      parts: cited?.[article.id] ?? [],
    }));
  const picked = (chosen ? articles : []).flatMap(article => {
    const parts = chosen?.get(article);
    return parts ? { article, parts } : [];
  });
  useBackKey(found && find.close);
  useMarkInList(() => inView.get().id, inView);
  const findButton = (
    <BarButton title={scrollWords.find.title} onPress={() => find.type('')} />
  );

  return (
    <>
      {found ? (
        <FindBar find={find} found={found} hasChapters={!isSet} />
      ) : chosen ? (
        <BackHeader
          title={words.count(chosen.size)}
          closeLabel={words.close}
          onBack={selection.end}
        >
          {findButton}
          <BarButton
            title={hasAll ? words.none : words.all}
            onPress={() => selection.choose(hasAll ? [] : all())}
          />
        </BackHeader>
      ) : (
        <BackHeader title={title} onBack={open.back}>
          {!(isSet && isCramped) && <TextSizeButton />}
          {findButton}
          <BarButton
            title={words.title}
            onPress={() => selection.choose(isSet ? all() : [])}
          />
          {isSet && (
            <ShareSetButton
              excerpts={all()}
              onTooLong={() => selection.choose(all())}
            />
          )}
        </BackHeader>
      )}
      <Crumb inView={inView} isSet={isSet} isSelecting={!!chosen} />
      {/* The actions come first, or a keyboard would reach them only after the last article. */}
      <View style={styles.footFirst}>
        {chosen && (
          <QuotePanel excerpts={picked}>
            <Button
              look="soft"
              variant="barLabel"
              title={ui.reader.favorite}
              label={words.favorite}
              disabled={picked.length === 0}
              onPress={() => addFavorites(picked.map(({ article }) => article))}
            />
          </QuotePanel>
        )}
        <ArticleList
          rows={rows}
          start={start}
          hasEnding={!isSet}
          found={found}
          selection={selection}
          cited={cited}
          onInView={article => inView.set(article)}
          onScrollTo={(row, character) => {
            scrolledTo.set(row.article);
            if (!found && !chosen) onRead?.(row, character);
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footFirst: { flex: 1, flexDirection: 'column-reverse' },
});
