import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { List } from '../../components/List';
import { ArticleRow, NodeRow } from '../../components/rows/TreeRows';
import { useLibrary, useProgress } from '../../store';
import type { TreeRow } from './contentsTree';
import type { Law } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import type { ScreenProps, StackParams } from '../navigation/routes';
import { NotFoundScreen } from '../NotFoundScreen';
import { TreeHeader } from './TreeHeader';
import { useTree } from './useTree';

const ROW_STAYS = { disabled: false };

const ContentsBar = memo(function ContentsBar({
  law,
  navigation,
}: {
  law: Law;
  navigation: ScreenProps<'Contents'>['navigation'];
}): ReactElement {
  return (
    <BackHeader title={law.shortTitle} onBack={navigation.goBack}>
      <Button
        look="plain"
        variant="barLabel"
        title={ui.contents.about}
        onPress={() => navigation.navigate('LawInfo', { lawId: law.id })}
        style={styles.about}
      />
    </BackHeader>
  );
});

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
    (page: StackParams['Reader']) => navigation.navigate('Reader', page),
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }: { item: TreeRow }): ReactElement =>
      item.kind === 'node' ? (
        <NodeRow
          node={item.node}
          depth={item.depth}
          isEntering={item.parentId === toggledId}
          isExpanded={expanded.has(item.key)}
          isSought={item.key === nodeId}
          isAnimated={item.key === toggledId}
          onToggle={toggle}
        />
      ) : (
        <ArticleRow
          article={item.article}
          depth={item.depth}
          isEntering={item.parentId === toggledId}
          isCurrent={item.article === current}
          onOpen={open}
        />
      ),
    [current, expanded, nodeId, open, toggle, toggledId],
  );

  if (!law) return <NotFoundScreen />;
  return (
    <>
      <ContentsBar law={law} navigation={navigation} />
      <List
        ref={list}
        testID="contents"
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={
          <TreeHeader
            law={law}
            current={current}
            isAllExpanded={isAllExpanded}
            onOpen={open}
            onToggleAll={toggleAll}
          />
        }
        maintainVisibleContentPosition={ROW_STAYS}
        onLoad={() => {
          isLaidOut.current = true;
          scrollToSought();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: 12 },
});
