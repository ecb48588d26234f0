import { use, useEffect } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { BackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { focusControl, useKeys } from '../../components/platform/keyboard';
import { choiceState } from '../../components/spokenState';
import { TextField } from '../../components/TextField';
import { useTheme } from '../../components/theme/Theme';
import { GUTTER } from '../../components/theme/tokens';
import { useActions } from '../../store';
import type { Find, Found } from '../../store/findState';
import { spoken } from '../../utils/text/format';
import { IsShown } from '../../utils/IsShown';
import { scrollWords } from '../../utils/wording/screens/scroll';
import { ui } from '../../utils/wording/ui';

const words = scrollWords.find;
/** Typing is not talked over. */
const PAUSE_MS = 400;

function titleOf({ isBlank, matches, index }: Found): string {
  if (isBlank) return words.title;
  return matches.length > 0
    ? words.match(index + 1, matches.length)
    : words.none;
}

/** The cross, the count and the other chip, at the usual size. */
const BESIDE_CHAPTER = 250;
const CHIP_CHARACTER = 14;

/** A chapter's title, or only its number. */
function fitted(title: string, room: number): string {
  return title.length * CHIP_CHARACTER <= room
    ? title
    : title.replace(/ .*/, '');
}

function useAnnouncing({ isBlank, matches, index }: Found): void {
  const { announce } = useActions();
  useEffect(() => {
    if (isBlank) return;
    const label = matches[index]?.article.label;
    const speech = label
      ? spoken(words.spokenMatch(index + 1, matches.length), label)
      : words.none;
    const timer = setTimeout(() => announce(speech), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [announce, index, isBlank, matches]);
}

interface FindBarProps {
  find: Find;
  found: Found;
  hasChapters: boolean;
}

export function FindBar({
  find,
  found,
  hasChapters,
}: FindBarProps): ReactElement {
  const { isShort, columnWidth, fontScale } = useTheme();
  const room =
    (isShort ? columnWidth / 2 : columnWidth) / fontScale - BESIDE_CHAPTER;
  const { query, isPeriods = false, chapter, spelled, matches } = found;
  useAnnouncing(found);
  const close = (): void => {
    find.close();
    focusControl(words.title);
  };
  useKeys(use(IsShown), { Escape: close });
  return (
    <>
      <View style={isShort && styles.row}>
        <View style={isShort && styles.half}>
          <BackHeader
            title={titleOf(found)}
            closeLabel={words.close}
            onBack={close}
          >
            {hasChapters && (
              <View
                role="radiogroup"
                aria-label={words.scope}
                style={[styles.row, styles.scopes]}
              >
                <Chip
                  variant="barChip"
                  title={words.law}
                  label={words.law}
                  isChosen={!chapter}
                  onPress={() => find.confine(false)}
                />
                <Chip
                  variant="barChip"
                  title={chapter ? fitted(chapter.title, room) : words.chapter}
                  label={spoken(words.chapter, chapter?.title)}
                  isChosen={!!chapter}
                  onPress={() => find.confine(true)}
                />
              </View>
            )}
          </BackHeader>
        </View>
        <View style={[styles.row, styles.field, isShort && styles.half]}>
          <TextField
            autoFocus
            role="searchbox"
            label={words.field}
            placeholder={isPeriods ? words.allPeriods : words.field}
            enterKeyHint="search"
            // The web knows only this older name of `submitBehavior`.
            blurOnSubmit={false}
            value={query}
            onChangeText={find.type}
            onEscape={close}
            onSubmitEditing={() => find.step(1)}
          />
          {query === '' && (
            <View style={styles.periods}>
              <Chip
                variant="barChip"
                title={words.periods}
                label={words.allPeriods}
                isChosen={isPeriods}
                {...choiceState('checkbox', isPeriods)}
                onPress={() => {
                  Keyboard.dismiss();
                  find.seekPeriods(!isPeriods);
                }}
              />
            </View>
          )}
          <IconButton
            name="up"
            label={words.previous}
            disabled={matches.length === 0}
            onPress={() => find.step(-1)}
          />
          <IconButton
            name="down"
            label={words.next}
            disabled={matches.length === 0}
            onPress={() => find.step(1)}
          />
        </View>
      </View>
      {spelled !== undefined && (
        <AppText variant="barCaption" tone="muted" style={styles.spelled}>
          {ui.search.searchedInstead(spelled)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  spelled: { paddingTop: 4, paddingHorizontal: GUTTER },
  periods: { paddingLeft: 8 },
  scopes: { gap: 8, paddingRight: 8 },
  field: { paddingLeft: GUTTER, paddingRight: 4 },
});
