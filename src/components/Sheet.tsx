import { use } from 'react';
import type { ComponentPropsWithRef, ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import type { ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ui } from '../utils/wording/ui';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IsShown } from './IsShown';
import { useFocusReturn } from './platform/sheetFocus';
import { Reveal } from './Reveal';
import { isStrayTap } from './strayTap';
import { themedStyles } from './theme/Theme';
import { column, GUTTER } from './theme/tokens';

interface SheetProps {
  title: string;
  /** Left out, the sheet can be closed only by its own buttons. */
  onClose?(): void;
  /** Leaves the page undimmed, for a sheet whose effect shows there. */
  isClear?: boolean;
  footer?: ReactNode;
  scrollProps?: ComponentPropsWithRef<typeof ScrollView>;
  children: ReactNode;
}

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

/** A modal panel at the bottom of the screen, open for as long as it is rendered and its screen is shown. */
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
  useFocusReturn();
  return (
    <Modal
      transparent
      visible={isShown}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={() => onClose?.()}
    >
      <View
        style={[
          styles.scrim,
          !isClear && styles.dimmed,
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
            if (!isStrayTap(event)) onClose?.();
          }}
        />
        <Reveal
          from="below"
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isClear && styles.raised,
            { paddingBottom: insets.bottom + GUTTER },
          ]}
        >
          {/* Focus starts here, on the title. */}
          <View tabIndex={-1} style={styles.header}>
            <AppText variant="barTitle" headingLevel={2} style={styles.title}>
              {title}
            </AppText>
            {onClose && (
              <IconButton name="close" label={ui.close} onPress={onClose} />
            )}
          </View>
          <ScrollView tabIndex={0} style={styles.body} {...scrollProps}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Reveal>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end' },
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
