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

export function LawFilter({
  lawId,
  counts,
  onChange,
}: LawFilterProps): ReactElement {
  const { laws } = useLibrary();
  const total =
    counts && [...counts.values()].reduce((sum, count) => sum + count, 0);
  const chip = (
    id: string | null,
    title: string,
    name: string,
    count?: number,
  ): ReactElement => (
    <Chip
      key={id}
      role="radio"
      variant="barChip"
      aria-checked={id === lawId}
      title={count === undefined ? title : `${title} ${count}`}
      label={spoken(name, count !== undefined && ui.search.spokenCount(count))}
      onPress={() => onChange(id)}
    />
  );
  return (
    <View role="radiogroup" aria-label={ui.search.filter}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chip(null, ui.search.all, ui.search.all, total)}
        {laws.map(law =>
          chip(
            law.id,
            law.abbreviation,
            law.shortTitle,
            counts && (counts.get(law.id) ?? 0),
          ),
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 6 },
});
