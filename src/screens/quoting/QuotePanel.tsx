import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { themedStyles, useTheme } from '../../components/theme/Theme';
import { GUTTER, RADIUS } from '../../components/theme/tokens';
import { useActions } from '../../store';
import { useQuote } from '../../store/quoting';
import type { QuoteForm } from '../../store/quoting';
import type { Excerpt } from '../../utils/statute/citation';
import { shareWording } from '../../utils/wording/share';
import { ui } from '../../utils/wording/ui';
import { BottomBar } from '../shell/ToastRoom';

const FORMS = Object.keys(shareWording.forms) as QuoteForm[];
/** Laying out a whole law again at each tap would take seconds. */
const PREVIEW_LENGTH = 1000;
const words = ui.reader.quoting;

interface QuotePanelProps {
  excerpts: readonly Excerpt[];
  /** More to do with the picked articles. */
  children?: ReactNode;
}

/** Copies or shares what is picked, and shows the text first. */
export function QuotePanel({
  excerpts,
  children,
}: QuotePanelProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useTheme();
  const { copyText, shareText } = useActions();
  const [chosenForm, setForm] = useState<QuoteForm>();
  const hasParts = excerpts.some(({ parts }) => parts.length > 0);
  const form = chosenForm ?? (hasParts ? 'quotation' : 'full');
  const { text, refusal } = useQuote(excerpts, form);
  const preview =
    text.length > PREVIEW_LENGTH
      ? words.cut(text.slice(0, PREVIEW_LENGTH), text.length)
      : text;
  return (
    <BottomBar>
      <View style={[styles.panel, isShort && styles.low]}>
        <View role="radiogroup" aria-label={words.form} style={styles.row}>
          {FORMS.map(it => (
            <Chip
              key={it}
              variant="barChip"
              title={shareWording.forms[it]}
              label={shareWording.forms[it]}
              isChosen={it === form}
              onPress={() => setForm(it)}
            />
          ))}
        </View>
        <ScrollView
          key={form}
          role="region"
          aria-label={words.preview}
          tabIndex={0}
          style={[styles.preview, isShort && styles.beside]}
        >
          <AppText
            testID="quote"
            variant="barSnippet"
            tone={refusal ? 'accent' : text ? 'text' : 'muted'}
            style={styles.words}
          >
            {refusal ?? (preview || words.nothing)}
          </AppText>
        </ScrollView>
        <View style={[styles.row, styles.actions]}>
          {children}
          <Button
            look="soft"
            variant="barLabel"
            title={ui.reader.copy}
            disabled={!text}
            onPress={() => copyText(text)}
          />
          <Button
            variant="barLabel"
            title={ui.reader.share}
            disabled={!text || !!refusal}
            onPress={() => shareText(text)}
          />
        </View>
      </View>
    </BottomBar>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  low: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  row: { flexDirection: 'row', gap: 8 },
  actions: { justifyContent: 'flex-end' },
  // Its height is fixed, so that no paragraph moves from under the next tap.
  preview: {
    flexGrow: 0,
    height: 100,
    borderRadius: RADIUS,
    backgroundColor: colors.background,
  },
  beside: { flexGrow: 1, flexBasis: 0, height: 56 },
  words: { paddingHorizontal: 12, paddingVertical: 6 },
}));
