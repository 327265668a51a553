import './device.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

import { type PreviewOptions, removeLaunchParameters } from '../previewOptions';
import { emulateTextScale } from './emulateTextScale';
import { createPreviewServices } from './previewServices';
import { SystemBars } from './SystemBars';

/** Skia builds its API when it is imported, so CanvasKit has to load first. */
async function loadApp(): Promise<typeof import('../../../App')> {
  await LoadSkiaWeb({ locateFile: () => canvasKitWasmUrl });
  return import('../../../App');
}

export async function startDevice(
  rootElement: HTMLElement,
  options: PreviewOptions,
): Promise<void> {
  const [{ App }, services] = await Promise.all([
    loadApp(),
    createPreviewServices(options),
    Promise.all([...document.fonts].map(font => font.load())),
  ]);
  removeLaunchParameters();
  emulateTextScale(rootElement, options.textScale);

  window.fakes = services;
  createRoot(rootElement).render(
    <>
      <App services={services} />
      <SystemBars services={services} />
    </>,
  );
}
