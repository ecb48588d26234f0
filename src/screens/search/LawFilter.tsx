import { memo, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary } from '../../store';
import { spoken } from '../../utils/format';
import { ui } from '../../utils/wording/ui';

interface LawFilterProps {
  lawId: string | null;
  counts?: ReadonlyMap<string, number>;
  onChange(lawId: string | null): void;
}

/** How much of the chips before the chosen one stays in view. */
const LEAD = 120;

export const LawFilter = memo(function LawFilter({
  lawId,
  counts,
  onChange,
}: LawFilterProps): ReactElement {
  const { laws } = useLibrary();
  const row = useRef<ScrollView>(null);
  const chipStarts = useRef(new Map<string | null, number>());
  // A recent search can choose a chip that is scrolled out of view.
  useEffect(() => {
    const start = chipStarts.current.get(lawId) ?? 0;
    row.current?.scrollTo({ x: Math.max(0, start - LEAD), animated: false });
  }, [lawId]);

  // A row of zeros above approximate or heading matches would read as "no results".
  const total = [...(counts?.values() ?? [])].reduce(
    (sum, count) => sum + count,
    0,
  );
  const choices = [
    { id: null, abbreviation: ui.search.all, shortTitle: ui.search.all },
    ...laws,
  ];
  return (
    <View role="radiogroup" aria-label={ui.search.filter}>
      <ScrollView
        ref={row}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {choices.map(({ id, abbreviation, shortTitle }) => {
          const count = id === null ? total : (counts?.get(id) ?? 0);
          return (
            <Chip
              key={id}
              role="radio"
              variant="barChip"
              aria-checked={id === lawId}
              title={total > 0 ? `${abbreviation} ${count}` : abbreviation}
              label={spoken(
                shortTitle,
                total > 0 && ui.search.spokenCount(count),
              )}
              onLayout={event =>
                chipStarts.current.set(id, event.nativeEvent.layout.x)
              }
              onPress={() => onChange(id)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 6 },
});
