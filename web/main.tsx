import { createRoot } from 'react-dom/client';
import { App } from '../App';
import './global.css';
import { keepOffline } from './offline';

const root = document.getElementById('root');

// A browser that refuses service workers still runs the app online.
void keepOffline()
  .catch(console.warn)
  .then(() => root && createRoot(root).render(<App />));
