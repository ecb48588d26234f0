import { createContext, use, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import type { ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsShown } from '../utils/IsShown';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PlacedPage } from './place/PlacedPage';
import type { PlacedPageProps } from './place/PlacedPage';
import { useFocusReturn } from './platform/sheetFocus';
import { useCountIn } from './presence';
import { Reveal } from './Reveal';
import { isStrayTap } from './strayTap';
import { ColumnTheme, themedStyles, useTheme } from './theme/Theme';
import { column, GUTTER } from './theme/tokens';
import { toastHolds } from './Toast';

interface SheetProps {
  title: string;
  /** Left out, the sheet can be closed only by its own buttons. */
  onClose?(): void;
  /** Leaves the page undimmed, for a sheet whose effect shows there. */
  isClear?: boolean;
  footer?: ReactNode;
  scrollProps?: PlacedPageProps;
  children: ReactNode;
}

/** Widths in a wide window, at the usual text size. */
const DIALOG = 560;
const POPOVER = 340;

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** Closes the sheet around the caller, and does `next` once it has gone. */
export const CloseSheet = createContext<(next?: () => void) => void>(() => {});

/** A modal panel, at the bottom of a phone and afloat in a wide window. It is open for as long as it is rendered and its screen is shown. */
export function Sheet({
  title,
  onClose,
  isClear,
  footer,
  scrollProps,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShown = use(IsShown);
  const [afterDismissal, setAfterDismissal] = useState<() => void>();
  const { panes, fontScale, columnWidth } = useTheme();
  const width = panes ? (isClear ? POPOVER : DIALOG) * fontScale : columnWidth;
  useFocusReturn();
  useCountIn(toastHolds, isShown);

  function close(next?: () => void): void {
    const finish = (): void => {
      setAfterDismissal(undefined);
      onClose?.();
      next?.();
    };
    // iOS would present a share sheet or another modal on this one as it goes.
    // Android reports no dismissal, and a browser shares and copies only within the tap.
    if (Platform.OS === 'ios') setAfterDismissal(() => finish);
    else finish();
  }
  const cancel = (): void => onClose && close();

  return (
    <Modal
      transparent
      visible={isShown && !afterDismissal}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={cancel}
      onDismiss={afterDismissal}
    >
      <View
        style={[
          styles.scrim,
          !isClear && styles.dimmed,
          panes && (isClear ? styles.underHeader : styles.centred),
          {
            paddingTop: insets.top + 32,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => {
            if (!isStrayTap(event)) cancel();
          }}
        />
        <Reveal
          from="below"
          onAccessibilityEscape={cancel}
          style={[
            styles.panel,
            isClear && styles.raised,
            panes
              ? [styles.afloat, { maxWidth: width }]
              : { paddingBottom: insets.bottom + GUTTER },
          ]}
        >
          {/* Focus starts here, on the title. */}
          <View tabIndex={-1} style={styles.header}>
            <AppText variant="barTitle" headingLevel={2} style={styles.title}>
              {title}
            </AppText>
            {onClose && (
              <IconButton name="close" label={ui.close} onPress={cancel} />
            )}
          </View>
          <CloseSheet value={close}>
            <ColumnTheme width={width}>
              <PlacedPage tabIndex={0} style={styles.body} {...scrollProps}>
                {children}
              </PlacedPage>
            </ColumnTheme>
            {footer && <View style={styles.footer}>{footer}</View>}
          </CloseSheet>
        </Reveal>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  centred: {
    justifyContent: 'center',
    alignItems: 'center',
    paddingBottom: 32,
  },
  underHeader: {
    justifyContent: 'flex-start',
    alignItems: 'flex-end',
    paddingBottom: 32,
  },
  afloat: {
    alignSelf: 'auto',
    margin: 20,
    paddingBottom: GUTTER,
    borderRadius: 20,
  },
  dimmed: { backgroundColor: colors.scrim },
  raised: { boxShadow: `0 0 16px ${colors.scrim}` },
  panel: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  title: { flex: 1, paddingVertical: 12 },
  body: { flexGrow: 0 },
  footer: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: GUTTER,
  },
}));
