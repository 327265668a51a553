import { parsePriceApiUrl } from './priceApiUrl';

test.each([undefined, '', '  '])(
  'parsePriceApiUrl returns null for %p',
  value => {
    expect(parsePriceApiUrl(value)).toBeNull();
  },
);

test('parsePriceApiUrl trims an HTTPS URL', () => {
  expect(parsePriceApiUrl(' https://prices.example ')).toBe(
    'https://prices.example',
  );
});

test.each(['http://prices.example', 'prices.example', 'https://'])(
  'parsePriceApiUrl throws for %p',
  value => {
    expect(() => parsePriceApiUrl(value)).toThrow(
      `PRICE_API_URL must be an https:// URL, received "${value}"`,
    );
  },
);
