import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Action } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary } from '../../store';
import { ui } from '../../utils/wording/ui';
import type { Leave } from './ResultEntry';
import type { Remark } from './resultRows';

interface ResultRemarkProps {
  row: Remark;
  clearFilter: Action;
  onWord?(word: string): void;
  leave: Leave;
}

export function ResultRemark({
  row,
  clearFilter,
  onWord,
  leave,
}: ResultRemarkProps): ReactElement {
  const library = useLibrary();
  if (row.kind === 'note') {
    return (
      <AppText variant="caption" tone="muted" style={styles.note}>
        {row.message}
      </AppText>
    );
  }

  const action = (): Action | undefined => {
    if (row.kind === 'elsewhere') return undefined;
    if (row.kind === 'relatedWord') {
      return {
        title: ui.search.tryOut(row.word),
        onPress: () => onWord?.(row.word),
      };
    }
    if (row.action?.kind !== 'openArticle') return row.action && clearFilter;
    const article = library.article(row.action.articleId);
    return (
      article && {
        title: ui.reader.open + library.nameOf(article),
        onPress: () => leave().reader({ articleId: article.id }),
      }
    );
  };
  return (
    <View style={styles.notice}>
      <Notice
        title={row.kind === 'elsewhere' ? row.title : undefined}
        message={row.message}
        action={action()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER },
  note: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
});
