import { SETTINGS_STORAGE_KEY } from '../../src/services/settingsStorage';
import { renderApp } from './renderApp';

test('restartApp keeps the seeded settings', async () => {
  const app = await renderApp({
    scenario: 'saver',
    settings: { privacyMode: true },
  });

  await app.restartApp();

  const json = await app.keyValueStorage.getItem(SETTINGS_STORAGE_KEY);
  expect(JSON.parse(json)).toMatchObject({ privacyMode: true });
});
