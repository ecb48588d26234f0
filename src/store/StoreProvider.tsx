import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type Context,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Assets } from '../db/assets';
import type { Platform } from '../services/platform/types';
import type { Environment } from './environment';
import { openStore, type Store } from './openStore';
import { Toasts } from './toasts';

interface Startup {
  status: 'loading' | 'failed' | 'ready';
  retry(): void;
}

const StartupContext = createContext<Startup | null>(null);
const EnvironmentContext = createContext<Environment | null>(null);
const ToastsContext = createContext<Toasts | null>(null);
const StoreContext = createContext<Store | null>(null);

interface Props {
  environment: Environment;
  children: ReactNode;
}

export function StoreProvider({ environment, children }: Props): ReactElement {
  const [toasts] = useState(() => new Toasts());
  const [store, setStore] = useState<Store | null>(null);
  const [failed, setFailed] = useState(false);
  const status = store ? 'ready' : failed ? 'failed' : 'loading';

  useEffect(() => {
    if (status !== 'loading') return;
    openStore(environment, toasts).then(
      // Strict mode starts twice; the first store to open is kept.
      opened => setStore(current => current ?? opened),
      () => setFailed(true),
    );
  }, [status, environment, toasts]);

  useEffect(() => store?.followOtherTabs(), [store]);

  const startup = useMemo<Startup>(
    () => ({ status, retry: () => setFailed(false) }),
    [status],
  );

  return (
    <EnvironmentContext value={environment}>
      <ToastsContext value={toasts}>
        <StartupContext value={startup}>
          <StoreContext value={store}>{children}</StoreContext>
        </StartupContext>
      </ToastsContext>
    </EnvironmentContext>
  );
}

function useProvided<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This hook needs a StoreProvider that has started');
  }
  return value;
}

export function useStartup(): Startup {
  return useProvided(StartupContext);
}

export function usePlatform(): Platform {
  return useProvided(EnvironmentContext).platform;
}

export function useAssets(): Assets {
  return useProvided(EnvironmentContext).assets;
}

export function useToasts(): Toasts {
  return useProvided(ToastsContext);
}

export function useStore(): Store {
  return useProvided(StoreContext);
}
