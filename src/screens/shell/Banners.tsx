import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { themedStyles } from '../../components/theme/Theme';
import { GUTTER } from '../../components/theme/tokens';
import {
  useActions,
  useIsReadOnly,
  useLibrary,
  useNeedsHomeScreenAdvice,
} from '../../store';
import { ui } from '../../utils/wording/ui';

function Warning({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="barCaption" tone="surface" style={styles.warning}>
      {text}
    </AppText>
  );
}

/** What stays above every screen. */
export function Banners(): ReactElement | null {
  const styles = useStyles();
  const { isSample } = useLibrary().meta;
  const isReadOnly = useIsReadOnly();
  const { noteHomeScreenAdvised } = useActions();
  const [isAdvising, setAdvising] = useState(useNeedsHomeScreenAdvice());
  useEffect(() => {
    if (isAdvising) noteHomeScreenAdvised();
  }, [isAdvising, noteHomeScreenAdvised]);

  if (!isSample && !isReadOnly && !isAdvising) return null;
  return (
    <View role="banner">
      {isSample && <Warning text={ui.sampleBanner} />}
      {isReadOnly && <Warning text={ui.readOnlyBanner} />}
      {isAdvising && (
        <View style={styles.advice}>
          <AppText variant="barCaption" style={styles.adviceText}>
            {ui.homeScreenAdvice}
          </AppText>
          <IconButton
            name="close"
            size={18}
            label={ui.closeAdvice}
            onPress={() => setAdvising(false)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  warning: { padding: 6, textAlign: 'center', backgroundColor: colors.accent },
  advice: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.softAccent,
  },
  adviceText: { flex: 1, paddingLeft: GUTTER, paddingVertical: 8 },
}));
