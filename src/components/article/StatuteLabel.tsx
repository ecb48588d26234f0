import { use } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { AppText, enlarged, LABEL_LINE } from '../AppText';
import { STATUTE_SIZE, TextSize, useIsTextCramped } from '../theme/textSize';
import { useTheme } from '../theme/Theme';
import { BAR_TEXT_SCALE } from '../theme/tokens';

/** Multiples of the statute text's size. */
const USUAL = 10 / 9;
const PAGE_TITLE = 4 / 3;

interface StatuteLabelProps extends ComponentProps<typeof AppText> {
  /** It stays above scrolling text, and so grows no more than a bar's words. */
  isPinned?: boolean;
}

/** An article's label or a heading of the law, larger than the text under it. */
export function StatuteLabel({
  isPinned,
  style,
  ...props
}: StatuteLabelProps): ReactElement {
  const { fontScale } = useTheme();
  const isCramped = useIsTextCramped();
  const ratio = props.headingLevel === 1 && !isCramped ? PAGE_TITLE : USUAL;
  const most = isPinned ? BAR_TEXT_SCALE / fontScale : Infinity;
  const multiple = Math.min(ratio * use(TextSize), most);
  const size = enlarged(STATUTE_SIZE, LABEL_LINE, multiple);
  return <AppText variant="statuteLabel" style={[size, style]} {...props} />;
}
