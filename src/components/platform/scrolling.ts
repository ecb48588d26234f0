import type { ScrollViewProps } from 'react-native';

/** A phone scrolls on another thread, so its commands and events cross new layouts on their way. */
export const scrollsAtOnce: boolean = false;

/** Props that let a keyboard into and out of a very long list; see scrolling.web.ts. */
export const longListProps: ScrollViewProps = {};
