import { createRoot } from 'react-dom/client';
import App from '../App';
import { ACCESS } from '../src/features/access';
import { runningDevice } from '../src/pages/runningDevice';

export function mountApp(): void {
  // The databases open while React starts.
  runningDevice().get(ACCESS).start();
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
}
