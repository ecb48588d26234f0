import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Segment } from '../utils/searchTypes';
import { themedStyles } from './theme/Theme';

/** Inline: goes inside a text component. */
export function Highlighted({ segments }: { segments: Segment[] }): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, highlighted }, index) =>
    highlighted ? (
      <Text key={index} testID="highlight" style={styles.highlight}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = themedStyles(colors => ({
  highlight: { color: colors.text, backgroundColor: colors.highlight },
}));
