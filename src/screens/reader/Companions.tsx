import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { QuietRow } from '../../components/reader/QuietRow';
import { expandedState } from '../../components/spokenState';
import { Tappable } from '../../components/Tappable';
import { TOUCH_TARGET } from '../../components/theme/tokens';
import { useLibrary } from '../../store';
import { useCompanions } from '../../store/companions';
import { spoken } from '../../utils/text/format';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import type { Open } from '../navigation/useOpen';

const words = ui.reader.companions;
const TOPICS_SHOWN = 2;

interface CompanionsProps {
  article: Article;
  onTopic: Open['articleSet'];
  onCompanion(companion: Article, of: Article): void;
}

/** Under an article: its topics, and the articles to read with it. */
export function Companions({
  article,
  onTopic,
  onCompanion,
}: CompanionsProps): ReactElement | null {
  const library = useLibrary();
  const { topics, shown, more } = useCompanions(article);
  const [unfolded, setUnfolded] = useState<Article>();
  const isUnfolded = unfolded === article;
  if (shown.length + more.length === 0) return null;
  // Keys are positions, so that a page turn reuses the views.
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="caption" tone="muted" headingLevel={2}>
          {words.title}
        </AppText>
        {topics
          .slice(0, isUnfolded ? undefined : TOPICS_SHOWN)
          .map(({ title, articleIds }, index) => (
            <Tappable
              key={index}
              label={words.topic(title)}
              onPress={() => onTopic({ articleIds, title })}
              style={styles.topic}
            >
              <AppText variant="caption" tone="accent">
                {title}
              </AppText>
            </Tappable>
          ))}
      </View>
      {(isUnfolded ? [...shown, ...more] : shown).map(
        ({ article: other, tie }, index) => {
          const law =
            other.lawId === article.lawId
              ? ''
              : library.lawOf(other).shortTitle;
          const lead = law + words.number(other.number);
          const note = tie && words[tie];
          return (
            <QuietRow
              key={index}
              lead={lead}
              title={other.caption}
              note={note}
              label={spoken(lead, other.caption, note)}
              onPress={() => onCompanion(other, article)}
            />
          );
        },
      )}
      {(more.length > 0 || topics.length > TOPICS_SHOWN) && (
        <QuietRow
          note={isUnfolded ? words.fewer : words.more(more.length)}
          label={isUnfolded ? words.fewer : words.more(more.length)}
          {...expandedState(isUnfolded)}
          onPress={() => setUnfolded(isUnfolded ? undefined : article)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: TOUCH_TARGET,
  },
  topic: { maxWidth: '100%' },
});
