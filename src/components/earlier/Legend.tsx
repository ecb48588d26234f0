import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { earlierWords } from '../../utils/wording/screens/earlier';
import { AppText } from '../AppText';
import { MarkedWords } from '../article/MarkedWords';
import { GUTTER } from '../theme/tokens';

/** Shows the two marks of a comparison. A screen reader hears them named in the text instead. */
export function Legend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {(['removed', 'added'] as const).map(kind => {
        const text = earlierWords.legend[kind];
        return (
          <AppText key={kind} variant="caption">
            <MarkedWords
              text={text}
              marks={[{ kind, start: 0, end: text.length }]}
            />
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: 12,
    paddingHorizontal: GUTTER,
  },
});
