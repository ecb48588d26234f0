import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Law } from '../../utils/statute/entities';
import { spoken } from '../../utils/text/format';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { rowProps } from '../platform/rowKeys';
import { Tappable } from '../Tappable';
import { themedStyles, useTheme } from '../theme/Theme';

interface LawRowProps {
  law: Law;
  isFirst?: boolean;
  onPress(): void;
}

export function LawRow({
  law,
  isFirst = false,
  onPress,
}: LawRowProps): ReactElement {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const facts = ui.library.lawFacts(law.articleCount, law.versionLabel);
  return (
    <Tappable
      label={spoken(law.shortTitle, facts)}
      onPress={onPress}
      {...rowProps()}
      style={[styles.row, !isFirst && styles.divided]}
    >
      {!isCramped && (
        <View style={styles.badge}>
          <AppText variant="badge" tone="accent">
            {law.badge}
          </AppText>
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="strong">{law.shortTitle}</AppText>
        <AppText variant="caption" tone="muted">
          {facts}
        </AppText>
      </View>
      <Icon name="right" tone="muted" size={20} />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  badge: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.softAccent,
  },
  words: { flex: 1 },
}));
