import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Context,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Assets } from '../db/assets';
import type { Platform } from '../services/platform/types';
import { logError } from '../utils/errors';
import type { Environment } from './environment';
import { openStore, type Attempt, type Store } from './openStore';
import { diagnose, type StartupFailure } from './startupFailure';
import { Toasts } from './toasts';

const SLOW_START_MS = 5000;

interface Startup {
  isReady: boolean;
  /** A start that is merely slow goes on behind its message. */
  failure: StartupFailure | null;
  retry(): void;
  /** Opens the app without writing to storage. */
  openReadOnly(): void;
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
  const [attempt, setAttempt] = useState<Attempt>({});
  const [failure, setFailure] = useState<StartupFailure | null>(null);
  const isReady = store !== null;

  useEffect(() => {
    if (isReady) return;
    let isLatest = true;
    const timer = setTimeout(
      () => setFailure({ cause: 'slow' }),
      SLOW_START_MS,
    );
    openStore(environment, toasts, attempt).then(
      // Attempts may overlap; the first store to open is kept.
      opened => setStore(current => current ?? opened),
      error => {
        logError('Start-up', error);
        clearTimeout(timer);
        if (isLatest) setFailure(diagnose(error));
      },
    );
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [isReady, attempt, environment, toasts]);

  useEffect(() => store?.followOtherTabs(), [store]);

  useEffect(() => {
    void store?.damage.then(() => {
      setStore(null);
      setFailure(null);
      setAttempt({ isReadOnly: store.isReadOnly, isCopyDamaged: true });
    });
  }, [store]);

  function start(isReadOnly: boolean): void {
    setFailure(null);
    setAttempt({ ...attempt, isReadOnly });
  }
  const startup: Startup = {
    isReady,
    failure,
    retry: () => start(false),
    openReadOnly: () => start(true),
  };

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
  return useEnvironment().platform;
}

export function useAssets(): Assets {
  return useEnvironment().assets;
}

export function useEnvironment(): Environment {
  return useProvided(EnvironmentContext);
}

export function useToasts(): Toasts {
  return useProvided(ToastsContext);
}

export function useStore(): Store {
  return useProvided(StoreContext);
}
