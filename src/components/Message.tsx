import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';

export interface Action {
  title: string;
  onPress(): void;
}

export interface MessageProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
  otherAction?: Action;
  /** An error's own words, folded under 详情. */
  details?: string;
  headingLevel?: 1 | 2;
}

function Details({ text }: { text: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        look="plain"
        title={ui.details}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <AppText variant="small" tone="muted" selectable style={styles.details}>
          {text}
        </AppText>
      )}
    </>
  );
}

/** An empty or error state that says what to do next. */
export function Message({
  icon,
  title,
  hint,
  action,
  otherAction,
  details,
  headingLevel = 2,
}: MessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name={icon} tone="muted" size={36} />
      <AppText
        variant="strong"
        headingLevel={headingLevel}
        style={styles.centred}
      >
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText variant="small" tone="muted" style={styles.centred}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={[styles.button, styles.first]} />}
      {otherAction && (
        <Button {...otherAction} look="soft" style={styles.button} />
      )}
      {details !== undefined && <Details text={details} />}
    </View>
  );
}

/** A message that is all there is on the screen. */
export function MessagePage(props: MessageProps): ReactElement {
  return (
    <ScrollView
      tabIndex={props.action ? undefined : 0}
      contentContainerStyle={styles.page}
    >
      <Message {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
  message: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 28,
    paddingVertical: 48,
  },
  centred: { textAlign: 'center' },
  button: { minWidth: 120, paddingHorizontal: 28 },
  first: { marginTop: 10 },
  details: { maxWidth: '100%' },
});
