// First, so that the browser answers it while the app's modules load.
import { mayDraw } from './update';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { deviceEnvironment } from '../src/store/deviceEnvironment';
import { keepOfflineCopy } from './offlineCopy';
import './global.css';

const root = document.getElementById('root');

void mayDraw.then(() => {
  // They arrive while storage is read, so that text is set once and not first in a fallback.
  document.fonts.forEach(font => font.load().catch(console.warn));
  void keepOfflineCopy(state => deviceEnvironment.offlineCopy.set(state));
  if (root) createRoot(root).render(<App />);
});
