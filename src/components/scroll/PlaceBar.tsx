import type { ReactElement } from 'react';
import { View } from 'react-native';
import { excerpt, spoken } from '../../utils/text/format';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { ui } from '../../utils/wording/ui';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { MARGIN } from '../theme/textSize';
import { themedStyles, useTheme } from '../theme/Theme';
import { BAR_TEXT_SCALE } from '../theme/tokens';

const TEXT_SIZE = 12;
/** In characters: the widest place, and a gap. */
const PLACE_WIDTH = 5;

interface PlaceBarProps {
  /** Outermost first. */
  path: readonly string[];
  place?: { nth: number; total: number };
  onPress(): void;
}

/** As many of the innermost titles as fit in the width of so many ideographs. */
function fitted(path: readonly string[], room: number): string {
  const line = path.join(' › ');
  const halves = line.match(/[ \d›]/g)?.length ?? 0;
  if (line.length - halves / 2 < room) return line;
  return path.length > 1
    ? fitted(path.slice(1), room)
    : excerpt(line, room - 1);
}

/** The breadcrumb above a scroll. It keeps to one line, since a second would push the text down. */
export function PlaceBar({
  path,
  place,
  onPress,
}: PlaceBarProps): ReactElement {
  const styles = useStyles();
  const { columnWidth, fontScale } = useTheme();
  const character = TEXT_SIZE * Math.min(fontScale, BAR_TEXT_SCALE);
  const line = Math.floor((columnWidth - 2 * MARGIN) / character);
  const spokenPlace = place && scrollWords.spokenPlace(place.nth, place.total);
  return (
    <View role="navigation" aria-label={ui.reader.breadcrumb}>
      <Tappable
        role="link"
        label={ui.reader.showInContents(spoken(...path, spokenPlace))}
        onPress={onPress}
        style={styles.bar}
      >
        <AppText
          variant="barCaption"
          tone="muted"
          numberOfLines={1}
          style={styles.path}
        >
          {fitted(path, place ? line - PLACE_WIDTH : line)}
        </AppText>
        {place && (
          <AppText variant="barCaption" tone="muted">
            {ui.reader.position(place.nth, place.total)}
          </AppText>
        )}
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  path: { flex: 1 },
}));
