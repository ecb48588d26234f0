import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Message } from '../components/Message';
import { GUTTER } from '../components/theme/tokens';
import { ui } from '../utils/wording/ui';
import { ContinueCard } from './ContinueCard';

/** Beside a list while nothing is open: the ways to read on, in one law or in any. */
export function ResumePage({ lawId }: { lawId?: string }): ReactElement {
  return (
    <ScrollView testID="resume" contentContainerStyle={styles.page}>
      <Message icon="book" title={ui.nothingOpen} />
      <ContinueCard lawId={lawId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});
