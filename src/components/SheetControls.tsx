import { use } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { EntryRow } from './rows/EntryRow';
import type { EntryRowProps } from './rows/EntryRow';
import { CloseSheet } from './Sheet';

type SheetButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  onPress?(): void;
};

/** A button that closes its sheet, and then acts. */
export function SheetButton({
  onPress,
  ...props
}: SheetButtonProps): ReactElement {
  const close = use(CloseSheet);
  return <Button {...props} onPress={() => close(onPress)} />;
}

/** A row that closes its sheet, and then acts. */
export function SheetRow({ onPress, ...props }: EntryRowProps): ReactElement {
  const close = use(CloseSheet);
  return <EntryRow {...props} onPress={() => close(onPress)} />;
}
