import { use, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Headers';
import { useOpenArticle } from '../../components/rows/openArticle';
import { useLastRead, useLibrary } from '../../store';
import { IsShown } from '../../utils/IsShown';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import type { ScreenProps } from '../navigation/routes';
import { useOpen } from '../navigation/useOpen';
import { NotFoundScreen } from '../NotFoundScreen';
import { TreeHeader } from './TreeHeader';
import { TreeList } from './TreeList';
import { useTree } from './useTree';
import type { Arrival } from './useTree';

/** The article that is open beside it. Else the one whose breadcrumb led here, and once the user has left again, the last one read. */
function useMarked(arrival: Arrival, beside?: Article): Article | undefined {
  const library = useLibrary();
  const isShown = use(IsShown);
  const lastRead = useLastRead(arrival.lawId).article;
  const [left, setLeft] = useState<Arrival>();
  if ((beside || !isShown) && left !== arrival) setLeft(arrival);
  if (beside) return beside;
  return left !== arrival && arrival.articleId
    ? library.article(arrival.articleId)
    : lastRead;
}

export function ContentsScreen({
  route: { params },
}: ScreenProps<'Contents'>): ReactElement {
  const open = useOpen();
  const library = useLibrary();
  const law = library.law(params.lawId);
  const beside = useOpenArticle(id => library.article(id ?? ''));
  const marked = useMarked(params, beside);
  const tree = useTree(params, marked, beside);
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
        // Each arrival opens a list of its own.
        key={tree.arrivals}
        tree={tree}
        marked={marked}
        header={
          <TreeHeader
            law={law}
            isAllExpanded={tree.isAllExpanded}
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
