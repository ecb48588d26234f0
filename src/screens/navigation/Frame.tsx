import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pane } from '../../components/Pane';
import { useRowKeys } from '../../components/platform/rowKeys';
import { NOTHING_OPEN, OpenArticle } from '../../components/rows/openArticle';
import { IsShown } from '../../utils/IsShown';
import { ResumePage } from '../ResumePage';
import { ToastRoom } from '../shell/ToastRoom';
import { isList, shownOf, useSideOf } from './arrangement';
import { useBrowserBack } from './browserBack';
import type { ScreenProps, StackParams, StackRoute } from './routes';
import { OpenInTab } from './useMarkInList';

export type FrameProps = ScreenProps<keyof StackParams> & {
  children: ReactNode;
};

/** Texts that are lists themselves. */
const SCROLLS = new Set<string | undefined>(['Scroll', 'ArticleSet']);

/** Puts a screen in its pane, and tells it whether it is shown. */
export function Frame({ children, ...screen }: FrameProps): ReactElement {
  const route = screen.route as StackRoute & { key: string };
  const sideOf = useSideOf();
  const side = sideOf(route);
  const isOnTop = useIsFocused();
  const isTabShown = use(IsShown);
  const isShown =
    useNavigationState(({ routes }) =>
      shownOf(routes, sideOf).some(({ key }) => key === route.key),
    ) && isTabShown;
  const isBesideScroll = useNavigationState(
    ({ routes, index }) => side === 'left' && SCROLLS.has(routes[index]?.name),
  );
  const openInTab = use(OpenInTab);
  useBrowserBack(screen);
  useRowKeys({
    isOn: isShown && isList(route),
    needsFocus: isBesideScroll,
    opens: side === 'left',
  });
  return (
    <IsShown value={isShown}>
      <Pane
        side={side}
        columns={route.name === 'Comparison' ? 2 : 1}
        isShown={isShown}
        isOnTop={isOnTop}
        isList={isList(route)}
      >
        <OpenArticle value={side === 'left' ? openInTab : NOTHING_OPEN}>
          {children}
        </OpenArticle>
        {isOnTop && <ToastRoom />}
      </Pane>
      {side === 'left' && isOnTop && (
        <Pane side="right" isShown isOnTop={false}>
          <ResumePage
            lawId={route.name === 'Contents' ? route.params.lawId : undefined}
          />
        </Pane>
      )}
    </IsShown>
  );
}
