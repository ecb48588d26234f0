import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { GUTTER } from '../../components/theme/tokens';
import { useActions, useTextSize } from '../../store';
import { ui } from '../../utils/wording/ui';

const SIZES = [0.85, 1, 1.15, 1.3, 1.5, 1.75];
const words = ui.reader.textSize;

/** Without a size to go to, it is disabled. */
function Step({ title, size }: { title: string; size?: number }): ReactElement {
  const { setTextSize, announce } = useActions();
  return (
    <Button
      look="soft"
      variant="barLabel"
      title={title}
      label={title + words.title}
      disabled={!size}
      onPress={() => {
        if (!size) return;
        setTextSize(size);
        announce(words.name(size));
      }}
      style={styles.step}
    />
  );
}

/** Aa: steps the statute text's size, on top of the system's. */
export function TextSizeButton(): ReactElement {
  const textSize = useTextSize();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable label={words.title} onPress={() => setOpen(true)}>
        <AppText variant="barIcon" style={styles.centred}>
          Aa
        </AppText>
      </Tappable>
      {isOpen && (
        <Sheet isClear title={words.title} onClose={() => setOpen(false)}>
          <View style={styles.steps}>
            <Step
              title={words.smaller}
              size={SIZES.filter(size => size < textSize).pop()}
            />
            <AppText variant="barLabel" style={[styles.size, styles.centred]}>
              {words.name(textSize)}
            </AppText>
            <Step
              title={words.larger}
              size={SIZES.find(size => size > textSize)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
  },
  step: { width: '30%' },
  size: { flex: 1 },
  centred: { textAlign: 'center' },
});
