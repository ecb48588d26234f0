import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { useLibrary, useProgress } from '../../store';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import type { ScreenProps } from '../navigation/routes';
import { useOpen } from '../navigation/useOpen';
import { NotFoundScreen } from '../NotFoundScreen';
import { TreeHeader } from './TreeHeader';
import { TreeList } from './TreeList';
import { useTree } from './useTree';
import type { Arrival } from './useTree';

/** The article whose breadcrumb led here, and once the user has left again, the last one read. */
function useMarked(arrival: Arrival): Article | undefined {
  const library = useLibrary();
  const isFocused = useIsFocused();
  const lastRead = useProgress(arrival.lawId, isFocused);
  const [left, setLeft] = useState<Arrival>();
  if (!isFocused && left !== arrival) setLeft(arrival);
  return left !== arrival && arrival.articleId
    ? library.article(arrival.articleId)
    : lastRead;
}

export function ContentsScreen({
  route: { params },
}: ScreenProps<'Contents'>): ReactElement {
  const open = useOpen();
  const law = useLibrary().law(params.lawId);
  const marked = useMarked(params);
  const tree = useTree(params, marked);
  if (!law) return <NotFoundScreen />;
  return (
    <>
      <BackHeader title={law.shortTitle} onBack={open.back}>
        <Button
          look="plain"
          variant="barLabel"
          title={ui.contents.about}
          onPress={() => open.lawInfo({ lawId: law.id })}
          style={styles.about}
        />
      </BackHeader>
      <TreeList
        tree={tree}
        marked={marked}
        header={
          <TreeHeader
            law={law}
            isAllExpanded={tree.isAllExpanded}
            wasAllToggled={tree.wasAllToggled}
            onToggleAll={tree.toggleAll}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: 12 },
});
