import { useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useTheme } from '../../components/theme/Theme';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary } from '../../store';
import { spoken } from '../../utils/text/format';
import { ui } from '../../utils/wording/ui';

interface LawFilterProps {
  lawId: string | null;
  counts?: ReadonlyMap<string, number>;
  onChange(lawId: string | null): void;
}

const ALL = {
  id: null,
  abbreviation: ui.search.all,
  shortTitle: ui.search.all,
};

export function LawFilter({
  lawId,
  counts,
  onChange,
}: LawFilterProps): ReactElement {
  const { laws } = useLibrary();
  const { columnWidth, fontScale, panes } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const offset = useRef(0);

  // A recent search can choose a chip that is out of view, and counts can push one out.
  useLayoutEffect(() => {
    if (!row.current || (lawId === null && offset.current === 0)) return;
    chosen.current?.measureLayout(row.current, (left, _top, width) => {
      const least = left + width + GUTTER - columnWidth;
      const x = Math.min(Math.max(offset.current, least), left - GUTTER);
      scroller.current?.scrollTo({ x, animated: false });
    });
  }, [lawId, counts, columnWidth, fontScale]);

  const total = [...(counts?.values() ?? [])].reduce(
    (sum, count) => sum + count,
    0,
  );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.x;
      }}
      scrollEventThrottle={50}
      style={styles.scroller}
    >
      <View
        ref={row}
        role="radiogroup"
        aria-label={ui.search.filter}
        // A mouse cannot scroll sideways, and a wide window has the height.
        style={[
          styles.chips,
          panes && [styles.wrapped, { width: columnWidth }],
        ]}
      >
        {[ALL, ...laws].map(({ id, abbreviation, shortTitle }) => {
          const count = id === null ? total : counts?.get(id);
          // A row of zeros above approximate or heading matches would read as "no results".
          const isCounted = total > 0 && count !== undefined;
          return (
            <Chip
              key={id}
              ref={id === lawId ? chosen : undefined}
              variant="barChip"
              isChosen={id === lawId}
              title={isCounted ? `${abbreviation} ${count}` : abbreviation}
              label={spoken(
                shortTitle,
                isCounted && ui.search.spokenCount(count),
              )}
              onPress={() => onChange(id)}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
  },
  wrapped: { flexWrap: 'wrap' },
});
