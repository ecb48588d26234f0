import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { expandedState } from '../../components/spokenState';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../components/theme/Theme';
import { GUTTER } from '../../components/theme/tokens';
import { useLibrary } from '../../store';
import { ui } from '../../utils/wording/ui';
import { TopicChips } from './TopicChips';

interface TopicIndexProps {
  onSearch(query: string, lawId: null): void;
}

function Field({
  name,
  onSearch,
}: TopicIndexProps & { name: string }): ReactElement {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const topics = useLibrary()
    .meta.topics.filter(({ field }) => field === name)
    .sort(
      (a, b) => Number(!a.articleIds.length) - Number(!b.articleIds.length),
    );
  return (
    <View style={[styles.field, isOpen && styles.open]}>
      <Tappable
        label={name}
        {...expandedState(isOpen)}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <Icon name={isOpen ? 'up' : 'down'} tone="muted" size={18} />
      </Tappable>
      {isOpen && <TopicChips topics={topics} onSearch={onSearch} />}
    </View>
  );
}

/** Every topic, under its field. Those that our laws answer come first. */
export function TopicIndex({ onSearch }: TopicIndexProps): ReactElement {
  const { topics } = useLibrary().meta;
  return (
    <>
      <SectionHeader title={ui.search.topicsTitle} />
      {[...new Set(topics.map(topic => topic.field))].map(name => (
        <Field key={name} name={name} onSearch={onSearch} />
      ))}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  field: { borderTopWidth: 1, borderColor: colors.line },
  open: { paddingBottom: 12 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
  },
  name: { flex: 1 },
}));
