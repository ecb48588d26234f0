import type { Route } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../components/theme/Theme';
import { Observable } from '../../utils/observable';
import { shownOf, useSideOf } from './arrangement';
import { OpenInTab } from './useMarkInList';

/** The shorter side of the smallest tablet. */
const TABLET_FROM = 600;

function isPhone(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Platform.OS !== 'web' && Math.min(width, height) < TABLET_FROM;
}

interface PanesProps {
  routes: Route<string>[];
  render(route: Route<string>): ReactNode;
  /** The native stack. */
  children: ReactNode;
}

/**
 * Draws a tab's stack. A native stack shows one screen, so wherever the window can
 * become wide, plain views draw both layouts and a resize mounts nothing anew.
 */
export function Panes({ routes, render, children }: PanesProps): ReactElement {
  const isWide = !!useTheme().panes;
  const shown = shownOf(routes, useSideOf());
  const [openArticle] = useState(
    () => new Observable<string | undefined>(undefined),
  );
  // A folded phone passes for a phone until it is first unfolded.
  const [isNative, setNative] = useState(() => isPhone() && !isWide);
  if (isNative && isWide) setNative(false);
  return (
    <OpenInTab value={openArticle}>
      {isNative ? (
        children
      ) : (
        <View role="main" style={styles.stack}>
          {routes.map(route => {
            const isCovered = !shown.includes(route);
            return (
              <View
                key={route.key}
                aria-hidden={isCovered}
                style={[
                  StyleSheet.absoluteFill,
                  isCovered ? styles.covered : styles.shown,
                ]}
              >
                {render(route)}
              </View>
            );
          })}
        </View>
      )}
    </OpenInTab>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
  shown: { pointerEvents: 'box-none' },
  // It keeps its layout, and with that its place.
  covered: { opacity: 0, pointerEvents: 'none' },
});
