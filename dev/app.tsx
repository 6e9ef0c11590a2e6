import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { browserServices } from './device';

// A phone has its fonts before the first render, so text is measured once.
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(document.getElementById('root')!).render(
  <App services={browserServices} />,
);
