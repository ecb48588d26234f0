import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

interface ChipGroupProps {
  title: string;
  children: ReactElement[];
}

/** Chips under a heading, or nothing where there are none. */
export function ChipGroup({
  title,
  children,
}: ChipGroupProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <>
      <AppText
        variant="caption"
        tone="muted"
        headingLevel={2}
        style={styles.heading}
      >
        {title}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 20 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
