import { useState } from 'react';
import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { MessagePage } from '../../components/Message';
import { Scene } from '../../components/platform/Scene';
import { Spinner } from '../../components/Spinner';
import { themedStyles, useTheme } from '../../components/theme/Theme';
import {
  useActions,
  useDisclaimerAccepted,
  useLibrary,
  useStartup,
} from '../../store';
import { ui } from '../../utils/wording/ui';
import { DisclaimerSheet } from '../DisclaimerSheet';
import { Navigation } from '../navigation/Navigation';
import { ToastHost } from './ToastHost';

function Failure(props: {
  title: string;
  hint: string;
  actionTitle: string;
  onPress(): void;
}): ReactElement {
  return (
    <Scene isActive>
      <MessagePage
        icon="alert"
        headingLevel={1}
        title={props.title}
        hint={props.hint}
        action={{ title: props.actionTitle, onPress: props.onPress }}
      />
    </Scene>
  );
}

function Loading(): ReactElement {
  const styles = useStyles();
  return (
    <View role="main" style={styles.loading}>
      <AppText variant="display" headingLevel={1}>
        {ui.appName}
      </AppText>
      <Spinner label={ui.startup.loading} />
    </View>
  );
}

/** Toasts wait their turn, since under the sheet they would expire unseen. */
function Overlay(): ReactElement {
  const { acceptDisclaimer } = useActions();
  return useDisclaimerAccepted() ? (
    <ToastHost />
  ) : (
    <DisclaimerSheet onAccept={acceptDisclaimer} />
  );
}

function Started(): ReactElement {
  const styles = useStyles();
  const { isSample } = useLibrary().meta;
  const [recoveries, setRecoveries] = useState(0);
  const crashed = (
    <Failure
      {...ui.crash}
      actionTitle={ui.toLibrary}
      onPress={() => setRecoveries(recoveries + 1)}
    />
  );
  return (
    <>
      {isSample && (
        <View role="banner" style={styles.banner}>
          <AppText variant="barCaption" tone="surface">
            {ui.sampleBanner}
          </AppText>
        </View>
      )}
      <ErrorBoundary key={recoveries} fallback={crashed}>
        <Navigation startAtLibrary={recoveries > 0} />
      </ErrorBoundary>
      <Overlay />
    </>
  );
}

/** Everything around the screens: start-up, the first-launch disclaimer, errors and toasts. */
export function Shell(): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { top } = useSafeAreaInsets();
  const { status, retry } = useStartup();
  return (
    <View style={[styles.shell, { paddingTop: top }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {status === 'loading' && <Loading />}
      {status === 'failed' && (
        <Failure
          title={ui.startup.failed}
          hint={ui.startup.failedHint}
          actionTitle={ui.retry}
          onPress={retry}
        />
      )}
      {status === 'ready' && <Started />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  shell: { flex: 1, backgroundColor: colors.background },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  banner: { alignItems: 'center', padding: 6, backgroundColor: colors.accent },
}));
