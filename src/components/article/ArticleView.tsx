import type { ReactElement, ReactNode } from 'react';
import { ArticleHeading } from './ArticleHeading';
import type { ArticleHeadingProps } from './ArticleHeading';
import { ArticleText } from './ArticleText';
import type { ArticleTextProps } from './ArticleText';

interface ArticleViewProps extends ArticleHeadingProps, ArticleTextProps {
  /** Between the heading and the text, such as a notice. */
  children?: ReactNode;
}

/** An article in full. It has no view of its own, and belongs in a parent styled by `useMeasure`. */
export function ArticleView({
  label,
  labelMarks,
  caption,
  captionMarks,
  look,
  leading,
  accessory,
  onLabel,
  children,
  ...body
}: ArticleViewProps): ReactElement {
  return (
    <>
      <ArticleHeading
        label={label}
        labelMarks={labelMarks}
        caption={caption}
        captionMarks={captionMarks}
        look={look}
        leading={leading}
        accessory={accessory}
        onLabel={onLabel}
      />
      {children}
      <ArticleText isNumbered {...body} />
    </>
  );
}
