import './panel.css';

import { createRoot } from 'react-dom/client';

import { removeLaunchParameters } from '../previewOptions';
import { Panel } from './Panel';

export function startPanel(rootElement: HTMLElement): void {
  const initialUrl = window.location.href;
  removeLaunchParameters();
  createRoot(rootElement).render(<Panel initialUrl={initialUrl} />);
}
