import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { isCrampedAt, themedStyles, useTheme } from '../theme/Theme';
import type { PagerProps } from './SwipePager';

/** In a short window the bar sits inside the header. */
const SHARE_OF_HEADER = 0.5;

interface TurnButtonProps {
  step: -1 | 1;
  disabled: boolean;
  onTurn(step: -1 | 1): void;
}

function TurnButton({ step, disabled, onTurn }: TurnButtonProps): ReactElement {
  const styles = useStyles();
  const { columnWidth, fontScale, isShort } = useTheme();
  const isCramped = isCrampedAt(
    columnWidth * (isShort ? SHARE_OF_HEADER : 1),
    fontScale,
  );
  const title = step === 1 ? ui.reader.next : ui.reader.previous;
  return (
    <Tappable
      label={title}
      disabled={disabled}
      onPress={() => onTurn(step)}
      style={[styles.button, step === 1 && styles.reversed]}
    >
      <Icon
        name={step === 1 ? 'right' : 'left'}
        tone="accent"
        size={isCramped ? 32 : 20}
      />
      {!isCramped && (
        <AppText variant="barLabel" tone="accent">
          {title}
        </AppText>
      )}
    </Tappable>
  );
}

export function PageCount({
  number,
  total,
}: {
  number: number;
  total: number;
}): ReactElement {
  return (
    <AppText testID={`position-${number}`} variant="barCaption" tone="muted">
      {ui.reader.position(number, total)}
    </AppText>
  );
}

export function PageBar({
  hasPrevious,
  hasNext,
  onTurn,
  children,
}: PagerProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useTheme();
  return (
    <View style={[styles.bar, isShort ? styles.inHeader : styles.atFoot]}>
      <TurnButton step={-1} disabled={!hasPrevious} onTurn={onTurn} />
      {children}
      <TurnButton step={1} disabled={!hasNext} onTurn={onTurn} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  atFoot: { borderTopWidth: 1, borderColor: colors.line },
  inHeader: { width: `${SHARE_OF_HEADER * 100}%`, marginRight: 24 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: 12,
  },
  reversed: { flexDirection: 'row-reverse' },
}));
