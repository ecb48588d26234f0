import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetControls';
import { GUTTER } from '../../../components/theme/tokens';
import type { DocumentReading } from '../../../utils/search/documentTypes';
import { documentWords as words } from '../../../utils/wording/screens/document';

export interface DateChoice {
  /** The user's choice, in place of the document's own date. */
  asOf?: string;
  onAsOf(date?: string): void;
}

/** Says which date was used. The choices are the periods in which the cited laws differed. */
export function DateLine({
  document: { date, changes },
  asOf,
  onAsOf,
}: DateChoice & { document: DocumentReading }): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const periods = changes.map(({ on, edition }, at) => ({
    on,
    title: words.period(on, changes[at - 1]?.on),
    edition,
  }));
  const chosen = periods.find(({ on }) => on === asOf);
  const own = { on: undefined, title: words.ownDate(date), edition: '' };
  return (
    <View style={styles.line}>
      <AppText variant="small" tone="muted" style={styles.words}>
        {chosen ? words.readAsChosen(chosen.title) : words.readAsOf(date)}
      </AppText>
      {periods.length > 0 && (
        <Button
          look="plain"
          title={words.change}
          label={words.changeDate}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet title={words.chooseDate} onClose={() => setChoosing(false)}>
          {[own, ...periods].map(({ on, title, edition }) => (
            <SheetRow
              key={title}
              title={title}
              footnote={edition || undefined}
              isCurrent={on === asOf}
              onPress={() => onAsOf(on)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1, paddingLeft: GUTTER, paddingVertical: 8 },
});
