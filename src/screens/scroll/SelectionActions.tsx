import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetControls';
import { TextSheet } from '../../components/TextSheet';
import { themedStyles, useTheme } from '../../components/theme/Theme';
import { useActions, useLibrary } from '../../store';
import type { Excess } from '../../store/platformActions';
import { excerpt } from '../../utils/format';
import { citationsOf } from '../../utils/statute/citation';
import type { Article } from '../../utils/statute/entities';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { ui } from '../../utils/wording/ui';
import { BottomBar } from '../shell/ToastRoom';

const words = scrollWords.select;

interface Chosen {
  articles: readonly Article[];
}

function CopySheet({
  articles,
  onClose,
}: Chosen & { onClose(): void }): ReactElement {
  const { copyArticles, copyText } = useActions();
  const citations = citationsOf(useLibrary(), articles);
  return (
    <Sheet title={ui.reader.copy} onClose={onClose}>
      <SheetRow
        title={ui.reader.copyArticle}
        snippet={scrollWords.setTitle(articles.length)}
        onPress={() => copyArticles(articles)}
      />
      <SheetRow
        title={ui.reader.copyCitation}
        snippet={excerpt(citations)}
        onPress={() => copyText(citations)}
      />
    </Sheet>
  );
}

/** Favorites, copies or shares the chosen articles. */
export function SelectionActions({ articles }: Chosen): ReactElement {
  const styles = useStyles();
  const { isShort } = useTheme();
  const { addFavorites, shareArticles, shareCitations } = useActions();
  const [isCopying, setCopying] = useState(false);
  const [excess, setExcess] = useState<Excess>();
  const button = {
    variant: 'barLabel',
    disabled: articles.length === 0,
    style: styles.button,
  } as const;
  return (
    <BottomBar>
      <View style={[styles.bar, isShort && styles.low]}>
        <Button
          {...button}
          look="soft"
          title={ui.reader.favorite}
          label={words.favorite}
          onPress={() => addFavorites(articles)}
        />
        <Button
          {...button}
          look="soft"
          title={ui.reader.copy}
          onPress={() => setCopying(true)}
        />
        <Button
          {...button}
          title={words.share(articles.length)}
          onPress={() => setExcess(shareArticles(articles))}
        />
      </View>
      {isCopying && (
        <CopySheet articles={articles} onClose={() => setCopying(false)} />
      )}
      {excess && (
        <TextSheet
          title={words.tooLong}
          paragraphs={[words.excess(excess.length, excess.limit)]}
          cancelTitle={ui.cancel}
          confirm={{
            title: words.shareCitations,
            onPress: () => shareCitations(articles),
          }}
          onClose={() => setExcess(undefined)}
        />
      )}
    </BottomBar>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    padding: 8,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  low: { paddingVertical: 2 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    marginHorizontal: 4,
    paddingHorizontal: 8,
  },
}));
