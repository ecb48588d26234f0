import { use, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/Headers';
import { IsShown } from '../../utils/IsShown';
import type { Place } from '../../components/place/place';
import { BarButton } from '../../components/scroll/BarButton';
import { useFind } from '../../store/findState';
import { Observable } from '../../store/observable';
import { useArticleSelection } from '../../store/selection';
import type { Article } from '../../utils/statute/entities';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { useMarkInList } from '../navigation/useMarkInList';
import { useOpen } from '../navigation/useOpen';
import { TextSizeButton } from '../reader/TextSizeButton';
import { ArticleList } from './ArticleList';
import { Crumb } from './Crumb';
import { FindBar } from './FindBar';
import type { ScrollRow } from './scrollRows';
import { SelectionActions } from './SelectionActions';

const words = scrollWords.select;

/** Android's Back closes 查找 before it leaves the screen. */
function useBackKey(leave: (() => void) | undefined): void {
  const isShown = use(IsShown);
  useEffect(() => {
    if (!leave || !isShown || Platform.OS === 'web') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      leave();
      return true;
    });
    return () => listener.remove();
  }, [isShown, leave]);
}

interface ArticlesViewProps {
  title: string;
  articles: readonly Article[];
  rows: readonly ScrollRow[];
  /** Names the law or the set, whose selection outlasts the screen. */
  scope: string;
  /** The article at which it opens, and where in or above that. */
  first: Article;
  start?: Place;
  /** Not a whole law. It opens with every article chosen. */
  isSet?: boolean;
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
  onRead,
}: ArticlesViewProps): ReactElement {
  const open = useOpen();
  // Outside React's state, so that scrolling redraws only the breadcrumb.
  const [inView] = useState(() => new Observable(first));
  const [scrolledTo] = useState(() => new Observable(first));
  const find = useFind(articles, () => scrolledTo.get());
  const selection = useArticleSelection(scope, isSet ? articles : undefined);
  const { found } = find;
  const { chosen } = selection;
  const hasAll = chosen?.size === articles.length;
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
          closeLabel={isSet ? undefined : words.close}
          onBack={isSet ? open.back : selection.end}
        >
          {findButton}
          <BarButton
            title={hasAll ? words.none : words.all}
            onPress={() => selection.choose(hasAll ? [] : articles)}
          />
          {isSet && <BarButton title={words.read} onPress={selection.end} />}
        </BackHeader>
      ) : (
        <BackHeader title={title} onBack={open.back}>
          <TextSizeButton />
          {findButton}
          <BarButton title={words.title} onPress={() => selection.choose([])} />
        </BackHeader>
      )}
      <Crumb inView={inView} isSet={isSet} isSelecting={!!chosen} />
      {/* The actions come first, or a keyboard would reach them only after the last article. */}
      <View style={styles.footFirst}>
        {chosen && (
          <SelectionActions
            articles={articles.filter(article => chosen.has(article))}
          />
        )}
        <ArticleList
          rows={rows}
          start={start}
          hasEnding={!isSet}
          found={found}
          selection={selection}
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
