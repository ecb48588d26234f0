import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { SheetButton } from './SheetControls';
import { GUTTER } from './theme/tokens';

interface TextSheetProps {
  title: string;
  paragraphs: readonly string[];
  /** It closes the sheet too. */
  confirm: { title: string; onPress?(): void };
  cancelTitle?: string;
  onClose?(): void;
}

/** Something to read, then confirm. */
export function TextSheet({
  title,
  paragraphs,
  confirm,
  cancelTitle,
  onClose,
}: TextSheetProps): ReactElement {
  const footer = (
    <>
      {cancelTitle !== undefined && (
        <SheetButton
          title={cancelTitle}
          look="soft"
          variant="barLabel"
          style={styles.button}
        />
      )}
      <SheetButton {...confirm} variant="barLabel" style={styles.button} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph} style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  button: { flex: 1 },
});
