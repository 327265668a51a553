import { findDevModules } from './findDevModules';

test('findDevModules reports a module under dev/', () => {
  const modulePaths = ['/app/App.tsx', '/app/dev/fakeBilling.ts'];

  expect(findDevModules(modulePaths, '/app')).toEqual(['dev/fakeBilling.ts']);
});

test('findDevModules ignores a dev directory of a library or above the root', () => {
  const modulePaths = ['/dev/app/node_modules/library/dev/index.js'];

  expect(findDevModules(modulePaths, '/dev/app')).toEqual([]);
});
