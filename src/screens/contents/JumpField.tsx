import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { GUTTER } from '../../components/theme/tokens';
import { useActions } from '../../store';
import { useJump } from '../../store/searchJump';
import type { Law } from '../../utils/statute/entities';
import type { DirectHit } from '../../utils/search/searchTypes';
import { ui } from '../../utils/wording/ui';

interface JumpFieldProps {
  law: Law;
  onJump(target: DirectHit): void;
}

export function JumpField({ law, onJump }: JumpFieldProps): ReactElement {
  const readJump = useJump(law.id);
  const { announce } = useActions();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const submit = (): void => {
    const jump = readJump(text);
    if ('error' in jump) {
      setError(jump.error);
      announce(jump.error);
      return;
    }
    Keyboard.dismiss();
    setText('');
    onJump(jump.target);
  };

  return (
    <>
      <View style={styles.row}>
        <TextField
          label={ui.contents.jumpLabel}
          placeholder={ui.contents.jumpPlaceholder(law.articleCount)}
          enterKeyHint="go"
          value={text}
          onChangeText={typed => {
            setText(typed);
            setError(undefined);
          }}
          onSubmitEditing={submit}
        />
        <Button title={ui.contents.jump} variant="barLabel" onPress={submit} />
      </View>
      {error !== undefined && (
        <AppText
          variant="small"
          tone="accent"
          testID="jump-error"
          style={styles.error}
        >
          {error}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  error: { paddingTop: 6, paddingHorizontal: GUTTER + 4 },
});
