import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { BackHeader, SectionHeader } from '../../components/Headers';
import { List } from '../../components/List';
import { Reveal } from '../../components/Reveal';
import { ArticleRow, NodeRow } from '../../components/rows/TreeRows';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary, useProgress } from '../../store';
import type { TreeRow } from '../../utils/contentsTree';
import type { Article } from '../../utils/entities';
import { ui } from '../../utils/wording/ui';
import type { ScreenProps } from '../navigation/routes';
import { NotFoundScreen } from '../NotFoundScreen';
import { JumpField } from './JumpField';
import { useTree } from './useTree';

export function ContentsScreen({
  navigation,
  route: { params },
}: ScreenProps<'Contents'>): ReactElement {
  const { lawId, nodeId } = params;
  const law = useLibrary().law(lawId);
  const current = useProgress(lawId, useIsFocused());
  const { rows, expanded, toggledId, isAllExpanded, toggle, toggleAll } =
    useTree(params, current);

  const list = useRef<FlashListRef<TreeRow>>(null);
  const isLaidOut = useRef(false);
  const scrollToSought = (): void => {
    if (!isLaidOut.current) return;
    const index = rows.findIndex(row => row.key === nodeId);
    if (index < 0) list.current?.scrollToTop();
    else list.current?.scrollToIndex({ index });
  };
  const onArrival = useEffectEvent(scrollToSought);
  useEffect(() => onArrival(), [params]);

  const open = useCallback(
    (article: Article) =>
      navigation.navigate('Reader', { articleId: article.id }),
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }: { item: TreeRow }): ReactElement => (
      <Reveal from={item.parentId === toggledId ? 'above' : undefined}>
        {item.kind === 'node' ? (
          <NodeRow
            node={item.node}
            depth={item.depth}
            isExpanded={expanded.has(item.key)}
            isSought={item.key === nodeId}
            isAnimated={item.key === toggledId}
            onToggle={toggle}
          />
        ) : (
          <ArticleRow
            article={item.article}
            depth={item.depth}
            isCurrent={item.article === current}
            onOpen={open}
          />
        )}
      </Reveal>
    ),
    [current, expanded, nodeId, open, toggle, toggledId],
  );

  if (!law) return <NotFoundScreen />;
  const header = (
    <>
      <View style={styles.controls}>
        <JumpField
          law={law}
          onJump={target => navigation.navigate('Reader', target)}
        />
        {current && (
          <Button
            look="soft"
            title={`${ui.library.continueReading} ${current.label}`}
            onPress={() => open(current)}
          />
        )}
      </View>
      <SectionHeader title={ui.contents.heading}>
        <Button
          look="plain"
          title={
            isAllExpanded ? ui.contents.collapseAll : ui.contents.expandAll
          }
          onPress={toggleAll}
        />
      </SectionHeader>
    </>
  );
  return (
    <>
      <BackHeader title={law.shortTitle} onBack={navigation.goBack}>
        <Button
          look="plain"
          variant="barLabel"
          title={ui.contents.about}
          onPress={() => navigation.navigate('LawInfo', { lawId })}
          style={styles.about}
        />
      </BackHeader>
      <List
        ref={list}
        testID="contents"
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: false }}
        onLoad={() => {
          isLaidOut.current = true;
          scrollToSought();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
  about: { paddingHorizontal: 12 },
});
