import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { TabHeader } from '../components/Headers';
import { ArticleRow } from '../components/rows/ArticleRow';
import { LawRow } from '../components/rows/LawRow';
import { themedStyles } from '../components/theme/Theme';
import { CARD_INSET, GUTTER, RADIUS } from '../components/theme/tokens';
import { useLibrary, useOfflineCopy } from '../store';
import { ui } from '../utils/wording/ui';
import { DisclaimerSheet } from './DisclaimerSheet';
import { useOpen } from './navigation/useOpen';
import { useResumptions } from './useResumptions';

function ContinueCard(): ReactElement | null {
  const styles = useStyles();
  const library = useLibrary();
  const resumptions = useResumptions();
  if (resumptions.length === 0) return null;
  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        {resumptions.map(({ title, article, resume }) => (
          <ArticleRow
            key={title}
            article={article}
            overline={title}
            label={`${library.lawOf(article).shortTitle} · ${article.label}`}
            inset={CARD_INSET}
            onPress={resume}
          />
        ))}
      </View>
    </View>
  );
}

export function LibraryScreen(): ReactElement {
  const open = useOpen();
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  const styles = useStyles();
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
          <ContinueCard />
          <View style={styles.card}>
            {laws.map((law, index) => (
              <LawRow
                key={law.id}
                law={law}
                isFirst={index === 0}
                onPress={() => open.contents({ lawId: law.id })}
              />
            ))}
          </View>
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

const useStyles = themedStyles(colors => ({
  content: { gap: GUTTER, paddingHorizontal: GUTTER },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // The card's border stands in for the first row's.
  rows: { marginTop: -1 },
  footer: { alignItems: 'center', paddingVertical: 8 },
  footnote: { textAlign: 'center' },
}));
