import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { themedStyles, useTheme } from '../theme/Theme';

interface PageBarProps {
  number: number;
  total: number;
  onTurn(step: -1 | 1): void;
}

export function PageBar({ number, total, onTurn }: PageBarProps): ReactElement {
  const styles = useStyles();
  const { isCramped } = useTheme();
  const button = (
    step: -1 | 1,
    title: string,
    disabled: boolean,
  ): ReactElement => (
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
  return (
    <View style={styles.bar}>
      {button(-1, ui.reader.previous, number === 1)}
      <AppText testID={`position-${number}`} variant="barCaption" tone="muted">
        {ui.reader.position(number, total)}
      </AppText>
      {button(1, ui.reader.next, number === total)}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
  },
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
