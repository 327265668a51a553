import type { FakeServices } from '../../fakeServices';

const STORAGE_KEY = 'fakes';
const STORAGE_NAMES = ['keyValueStorage', 'secureStorage'] as const;

/** The state of the device and the store, which outlives the app's process. */
const PERSISTED_FIELDS = {
  authentication: ['method', 'result'],
  billing: ['mode', 'entitlement'],
  connectivity: ['isConnected'],
  notifications: ['permission'],
  priceSource: ['mode'],
  sqlDriver: ['isOpenFailing'],
};

type ServiceName = keyof typeof PERSISTED_FIELDS;

interface SavedFakes {
  fields: Array<[ServiceName, object]>;
  items: Array<[(typeof STORAGE_NAMES)[number], Array<[string, string]>]>;
}

export function restoreFakes(services: FakeServices): void {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json === null) {
    return;
  }
  const { fields, items } = JSON.parse(json) as SavedFakes;
  fields.forEach(([name, values]) => Object.assign(services[name], values));
  for (const [name, entries] of items) {
    entries.forEach(([key, value]) => services[name].items.set(key, value));
  }
}

/** Saves now, after each storage write, and when the page unloads. */
export function persistFakes(services: FakeServices): void {
  const save = (): void => saveFakes(services);
  for (const name of STORAGE_NAMES) {
    const { setItem, removeItem } = services[name];
    services[name].setItem = (key, value) => setItem(key, value).then(save);
    services[name].removeItem = key => removeItem(key).then(save);
  }
  window.addEventListener('pagehide', save);
  save();
}

function saveFakes(services: FakeServices): void {
  const serviceNames = Object.keys(PERSISTED_FIELDS) as ServiceName[];
  const savedFakes: SavedFakes = {
    fields: serviceNames.map(name => [
      name,
      Object.fromEntries(
        Object.entries(services[name]).filter(([field]) =>
          PERSISTED_FIELDS[name].includes(field),
        ),
      ),
    ]),
    items: STORAGE_NAMES.map(name => [name, [...services[name].items]]),
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(savedFakes));
}
