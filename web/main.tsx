// First, so that the browser answers it while the app's modules load.
import { mayDraw } from './update';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { deviceEnvironment } from '../src/store/deviceEnvironment';
import { keepOfflineCopy } from './offlineCopy';
import './global.css';

const AFTER_LAUNCH_MS = 1000;

const root = document.getElementById('root');

void mayDraw.then(() => {
  void keepOfflineCopy(state => deviceEnvironment.offlineCopy.set(state));
  if (root) createRoot(root).render(<App />);
});

// The Library may need no statute font, and the first article would then be set twice.
setTimeout(
  () => document.fonts.forEach(font => font.load().catch(console.warn)),
  AFTER_LAUNCH_MS,
);
