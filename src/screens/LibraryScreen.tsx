import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { TabHeader } from '../components/Headers';
import { LawRow } from '../components/rows/LawRow';
import { useTheme } from '../components/theme/Theme';
import { GUTTER } from '../components/theme/tokens';
import { useLibrary, useOfflineCopy } from '../store';
import { ui } from '../utils/wording/ui';
import { ContinueCard } from './ContinueCard';
import { DisclaimerSheet } from './DisclaimerSheet';
import { useOpen } from './navigation/useOpen';

export function LibraryScreen(): ReactElement {
  const open = useOpen();
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  const { panes } = useTheme();
  const { laws, meta } = useLibrary();
  const offline = ui.library.offlineCopy[useOfflineCopy()];
  const [showsDisclaimer, setShowsDisclaimer] = useState(false);
  const closeDisclaimer = (): void => setShowsDisclaimer(false);
  return (
    <>
      <ScrollView ref={page} testID="library">
        <TabHeader title={ui.tabs.library} />
        <View style={styles.content}>
          <AppText tone="muted">
            {ui.library.summary(laws.length, meta.totalArticles, offline)}
          </AppText>
          {!panes && <ContinueCard />}
          <Card>
            {laws.map((law, index) => (
              <LawRow
                key={law.id}
                law={law}
                isFirst={index === 0}
                onPress={() => open.contents({ lawId: law.id })}
              />
            ))}
          </Card>
          <View style={styles.footer}>
            <AppText variant="caption" tone="muted" style={styles.footnote}>
              {ui.library.footer}
            </AppText>
            <Button
              look="plain"
              title={ui.disclaimer.title}
              onPress={() => setShowsDisclaimer(true)}
            />
          </View>
        </View>
      </ScrollView>
      {showsDisclaimer && (
        <DisclaimerSheet onAccept={closeDisclaimer} onClose={closeDisclaimer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: GUTTER, paddingHorizontal: GUTTER },
  footer: { alignItems: 'center', paddingVertical: 8 },
  footnote: { textAlign: 'center' },
});
