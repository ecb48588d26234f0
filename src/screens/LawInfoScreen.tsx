import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../components/AppText';
import { BackHeader } from '../components/Headers';
import { Notice } from '../components/Notice';
import { Tappable } from '../components/Tappable';
import { TextSheet } from '../components/TextSheet';
import { themedStyles } from '../components/theme/Theme';
import { GUTTER } from '../components/theme/tokens';
import { useActions, useLibrary } from '../store';
import { formatDate, spoken } from '../utils/text/format';
import { ui } from '../utils/wording/ui';
import type { ScreenProps } from './navigation/routes';
import { useOpen } from './navigation/useOpen';
import { NotFoundScreen } from './NotFoundScreen';

const words = ui.lawInfo;

function Field({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText variant="caption" tone="muted">
        {name}
      </AppText>
      {typeof children === 'string' ? (
        <AppText selectable>{children}</AppText>
      ) : (
        children
      )}
    </View>
  );
}

export function LawInfoScreen({ route }: ScreenProps<'LawInfo'>): ReactElement {
  const styles = useStyles();
  const open = useOpen();
  const law = useLibrary().law(route.params.lawId);
  const { openLink } = useActions();
  const [isConfirming, setConfirming] = useState(false);
  if (!law) return <NotFoundScreen />;
  return (
    <>
      <BackHeader title={ui.contents.about} onBack={open.back} />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title" headingLevel={2}>
          {law.title}
        </AppText>
        <Notice message={words.snapshot(formatDate(law.retrievedOn))} />
        <Field name={words.version}>{law.versionLabel}</Field>
        <Field name={words.adoptedOn}>{formatDate(law.adoptedOn)}</Field>
        <Field name={words.effectiveOn}>{formatDate(law.effectiveOn)}</Field>
        <Field name={words.articleCount}>
          {words.articles(law.articleCount)}
        </Field>
        <Field name={words.retrievedOn}>{formatDate(law.retrievedOn)}</Field>
        <Field name={words.source}>{law.sourceName}</Field>
        <Field name={words.link}>
          <Tappable
            role="link"
            label={spoken(words.link, law.sourceUrl)}
            onPress={() => setConfirming(true)}
          >
            <AppText tone="accent" style={styles.link}>
              {law.sourceUrl}
            </AppText>
          </Tappable>
        </Field>
        <Field name={words.summary}>{law.summary}</Field>
        <Field name={words.history}>
          {law.history.map(line => (
            <AppText
              key={line}
              selectable
              variant="snippet"
              style={styles.historyLine}
            >
              {line}
            </AppText>
          ))}
        </Field>
        <Field name={words.aids}>{words.aidsNote}</Field>
      </ScrollView>
      {isConfirming && (
        <TextSheet
          title={words.confirm}
          paragraphs={[words.confirmHint, law.sourceUrl]}
          cancelTitle={ui.cancel}
          confirm={{
            title: words.open,
            onPress: () => openLink(law.sourceUrl),
          }}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  content: { padding: GUTTER, paddingTop: 4 },
  field: {
    gap: 2,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  link: { textDecorationLine: 'underline' },
  historyLine: { paddingVertical: 4 },
}));
