import { useEffect, useState } from 'react';
import { useHasAny } from '../../components/presence';
import { toastHolds } from '../../components/Toast';
import { useDismissToast, usePlatform, useToast } from '../../store';
import { spoken } from '../../utils/text/format';

const TOAST_MS = 4000;

/** Announces each toast and times it out, once, however many screens come to show it. */
export function ToastClock(): null {
  const toast = useToast();
  const dismiss = useDismissToast();
  const platform = usePlatform();
  const isHeld = useHasAny(toastHolds);
  const [isScreenReaderOn, setScreenReaderOn] = useState(false);

  useEffect(() => {
    if (!toast) return;
    platform.announce(spoken(toast.message, toast.action?.label));
    platform.isScreenReaderOn().then(setScreenReaderOn);
  }, [platform, toast]);

  useEffect(() => {
    if (!toast || isHeld) return;
    if (toast.life === 'waits' || (isScreenReaderOn && toast.action)) return;
    const timer = setTimeout(() => dismiss(toast.id), TOAST_MS);
    return () => clearTimeout(timer);
  }, [dismiss, isHeld, isScreenReaderOn, toast]);

  return null;
}
