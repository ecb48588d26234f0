import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { MessagePage } from '../../components/Message';
import type { MessageProps } from '../../components/Message';
import { Scene } from '../../components/platform/Scene';
import { Spinner } from '../../components/Spinner';
import { TextSize } from '../../components/theme/textSize';
import { themedStyles, useTheme } from '../../components/theme/Theme';
import {
  useActions,
  useArticleChanges,
  useDisclaimerAccepted,
  useStartup,
  useTextSize,
} from '../../store';
import { ui } from '../../utils/wording/ui';
import { DisclaimerSheet } from '../DisclaimerSheet';
import { Navigation } from '../navigation/Navigation';
import { ArticleChangesSheet } from './ArticleChangesSheet';
import { Banners } from './Banners';
import { ToastClock } from './ToastClock';

/** A usual launch is over sooner, and a spinner would only flash and slow it. */
const SPINNER_AFTER_MS = 500;

function Failure(props: Omit<MessageProps, 'icon'>): ReactElement {
  return (
    <View role="main" style={StyleSheet.absoluteFill}>
      <Scene isShown isOnTop>
        <MessagePage icon="alert" headingLevel={1} {...props} />
      </Scene>
    </View>
  );
}

function Loading(): ReactElement | null {
  const styles = useStyles();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isDue) return null;
  return (
    <View role="main" style={styles.loading}>
      <AppText variant="display" headingLevel={1}>
        {ui.appName}
      </AppText>
      <Spinner label={ui.startup.loading} />
    </View>
  );
}

function Starting(): ReactElement {
  const { failure, retry, openReadOnly } = useStartup();
  if (!failure) return <Loading />;
  const readOnly = { title: ui.startup.readOnly, onPress: openReadOnly };
  return (
    <Failure
      {...ui.startup.failures[failure.cause]}
      action={{ title: ui.retry, onPress: retry }}
      otherAction={failure.cause === 'bundle' ? undefined : readOnly}
      details={failure.details}
    />
  );
}

/** What the user is told at a launch, in turn. */
function Notices(): ReactElement {
  const { acceptDisclaimer, acknowledgeArticleChanges } = useActions();
  const isAccepted = useDisclaimerAccepted();
  const changes = useArticleChanges();
  // Kept here too, or a write that fails would bring the sheet back.
  const [areChangesSeen, setChangesSeen] = useState(false);

  if (!isAccepted) return <DisclaimerSheet onAccept={acceptDisclaimer} />;
  if (changes.length === 0 || areChangesSeen) return <ToastClock />;
  return (
    <ArticleChangesSheet
      changes={changes}
      onClose={() => {
        setChangesSeen(true);
        acknowledgeArticleChanges();
      }}
    />
  );
}

function Started(): ReactElement {
  const [recoveries, setRecoveries] = useState(0);
  const recover = (): void => setRecoveries(recoveries + 1);
  return (
    <TextSize value={useTextSize()}>
      <Banners />
      <ErrorBoundary
        key={recoveries}
        fallback={details => (
          <Failure
            {...ui.crash}
            action={{ title: ui.toLibrary, onPress: recover }}
            details={details}
          />
        )}
      >
        <Navigation startAtLibrary={recoveries > 0} />
      </ErrorBoundary>
      <Notices />
    </TextSize>
  );
}

/** Everything around the screens: start-up, the first-launch disclaimer, errors and toasts. */
export function Shell(): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const { isReady } = useStartup();
  return (
    // `MainActivity` does this on Android. A list's own keyboard insets can zero its offset on iOS.
    <KeyboardAvoidingView
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={[styles.shell, { paddingTop: top }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isReady ? <Started /> : <Starting />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  shell: { flex: 1, backgroundColor: colors.background },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
