import licences from '../assets/licences.json';
import { dependencies } from '../package.json';

test('assets/licences.json lists every dependency of the app', () => {
  expect(licences.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
