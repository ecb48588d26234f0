import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ThemeProvider } from './src/components/theme/Theme';
import { Shell } from './src/screens/shell/Shell';
import { StoreProvider } from './src/store';
import type { Environment } from './src/store';
import { deviceEnvironment } from './src/store/deviceEnvironment';

interface AppProps {
  /** Storage, platform and clock. Tests pass stand-ins. */
  environment?: Environment;
}

export function App({
  environment = deviceEnvironment,
}: AppProps): ReactElement {
  return (
    <StoreProvider environment={environment}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <Shell />
        </ThemeProvider>
      </SafeAreaProvider>
    </StoreProvider>
  );
}
