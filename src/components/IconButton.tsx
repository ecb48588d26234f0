import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconProps } from './Icon';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';

export function IconButton({
  name,
  tone,
  size,
  filled,
  ...props
}: IconProps & Omit<TappableProps, 'style'>): ReactElement {
  return (
    <Tappable style={styles.button} {...props}>
      <Icon name={name} tone={tone} size={size} filled={filled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
