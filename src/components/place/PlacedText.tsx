import { use, useLayoutEffect, useRef } from 'react';
import type { ComponentProps, ReactElement, RefObject } from 'react';
import type { Text, TextLayoutEvent } from 'react-native';
import { AppText } from '../AppText';
import type { ReportedLines } from '../platform/lines';
import { InRow } from './rowTexts';

interface PlacedTextProps extends ComponentProps<typeof AppText> {
  ref?: RefObject<Text | null>;
  /** Where its words start in their article's text. */
  start?: number;
}

/** Text by whose lines the list or page around it keeps the reader's place. */
export function PlacedText({
  ref,
  start = 0,
  ...props
}: PlacedTextProps): ReactElement {
  const row = use(InRow);
  const own = useRef<Text>(null);
  const view = ref ?? own;
  const lines = useRef<ReportedLines>([]);
  useLayoutEffect(() => row?.add({ view, lines, start }), [row, start, view]);
  const onTextLayout = ({ nativeEvent }: TextLayoutEvent): void => {
    lines.current = nativeEvent.lines;
    row?.onReflow();
  };
  return (
    <AppText
      {...props}
      ref={view}
      onTextLayout={row ? onTextLayout : undefined}
    />
  );
}
