import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { TabHeader } from '../components/Headers';
import { LawRow } from '../components/rows/LawRow';
import { Tappable } from '../components/Tappable';
import { themedStyles } from '../components/theme/Theme';
import { GUTTER, RADIUS } from '../components/theme/tokens';
import { useLatestProgress, useLibrary } from '../store';
import { excerpt, spoken } from '../utils/format';
import { ui } from '../utils/wording/ui';
import { DisclaimerSheet } from './DisclaimerSheet';
import type { ScreenProps } from './navigation/routes';

function ContinueCard({
  onOpen,
}: {
  onOpen(articleId: string): void;
}): ReactElement | null {
  const styles = useStyles();
  const library = useLibrary();
  const article = useLatestProgress(useIsFocused());
  if (!article) return null;
  const title = `${library.lawOf(article).shortTitle} · ${article.label}`;
  const snippet = excerpt(article.text);
  return (
    <Tappable
      label={spoken(ui.library.continueReading, title, snippet)}
      onPress={() => onOpen(article.id)}
      style={[styles.card, styles.continueCard]}
    >
      <AppText variant="caption" tone="accent">
        {ui.library.continueReading}
      </AppText>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="snippet" tone="muted">
        {snippet}
      </AppText>
    </Tappable>
  );
}

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const styles = useStyles();
  const { laws, meta } = useLibrary();
  const [showsDisclaimer, setShowsDisclaimer] = useState(false);
  const closeDisclaimer = (): void => setShowsDisclaimer(false);
  return (
    <>
      <ScrollView>
        <TabHeader title={ui.tabs.library} />
        <View style={styles.content}>
          <AppText tone="muted">
            {ui.library.summary(laws.length, meta.totalArticles)}
          </AppText>
          <ContinueCard
            onOpen={articleId => navigation.navigate('Reader', { articleId })}
          />
          <View style={styles.card}>
            {laws.map((law, index) => (
              <LawRow
                key={law.id}
                law={law}
                isFirst={index === 0}
                onPress={() =>
                  navigation.navigate('Contents', { lawId: law.id })
                }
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
  continueCard: { gap: 2, padding: GUTTER },
  footer: { alignItems: 'center', paddingVertical: 8 },
  footnote: { textAlign: 'center' },
}));
