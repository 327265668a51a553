import { emulateColorScheme } from './device/emulateColorScheme';
import { parsePreviewOptions } from './previewOptions';

const MIN_PANEL_WINDOW_WIDTH = 780;

/**
 * A wide window shows the panel, which loads this page again in a phone-sized
 * iframe. The imports are dynamic because react-native-web reads the colour
 * scheme when it loads.
 */
async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(window.location.search);
  const rootElement = document.getElementById('root') as HTMLElement;
  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    const { startPanel } = await import('./panel/startPanel');
    startPanel(rootElement);
  } else {
    emulateColorScheme(options.theme);
    const { startDevice } = await import('./device/startDevice');
    await startDevice(rootElement, options);
  }
}

startPreview().catch((error: unknown) => {
  document.body.innerText = `The preview could not start.\n\n${String(error)}`;
  throw error;
});
