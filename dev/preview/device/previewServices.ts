import { createFakeClock } from '../../fakeClock';
import { createFakeServices, type FakeServices } from '../../fakeServices';
import { seedServices } from '../../seedServices';
import type { PreviewOptions } from '../previewOptions';
import { BrowserDatePicker } from './BrowserDatePicker';
import { connectBrowserFiles } from './browserFiles';
import { persistFakes, restoreFakes } from './persistFakes';
import { createSqlJsDriver } from './sqlJsDriver';

/** A `scenario` replaces the saved data. Without one, the saved data loads. */
export async function createPreviewServices(
  options: PreviewOptions,
): Promise<FakeServices> {
  const sqlDriver = await createSqlJsDriver();
  const clock = createFakeClock(options.now ?? new Date().toISOString(), () =>
    Math.round(performance.now()),
  );
  const services = createFakeServices(sqlDriver, clock);
  services.DatePicker = BrowserDatePicker;
  services.deepLinks.initialUrl = options.initialUrl ?? null;
  connectBrowserFiles(services.files);

  if (options.scenario === undefined) {
    restoreFakes(services);
  } else {
    await sqlDriver.deleteDatabase();
  }
  await sqlDriver.batchWrites(() => seedServices(services, options));
  persistFakes(services);
  return services;
}
