import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpPriceSource } from './httpPriceSource';
import { Refused, UnknownTicker, Unreachable } from './priceSource';

const QUOTE = {
  ticker: 'VOD',
  kind: 'stock',
  priceGbp: '0.72',
  asOf: '2025-05-01T10:00:00.000Z',
};

let server;

async function startServer(handleRequest) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const baseUrl = `http://127.0.0.1:${port}`;
  return { priceSource: createHttpPriceSource(baseUrl), requests, baseUrl };
}

function sendJson(body) {
  return response => response.end(JSON.stringify(body));
}

function sendStatus(status) {
  return response => response.writeHead(status).end();
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('getPrice returns the quote of a 200 response', async () => {
  const { priceSource } = await startServer(sendJson(QUOTE));

  expect(await priceSource.getPrice('VOD', 'stock')).toEqual(QUOTE);
});

test('getPrice converts asOf to UTC', async () => {
  const asOf = '2025-05-01T11:00:00+01:00';
  const { priceSource } = await startServer(sendJson({ ...QUOTE, asOf }));

  expect(await priceSource.getPrice('VOD', 'stock')).toEqual(QUOTE);
});

test.each([
  [404, UnknownTicker],
  [401, Refused],
  [403, Refused],
  [429, Refused],
  [204, Unreachable],
  [500, Unreachable],
])('getPrice maps status %i to %p', async (status, errorClass) => {
  const { priceSource } = await startServer(sendStatus(status));

  await expect(priceSource.getPrice('VOD', 'stock')).rejects.toThrow(
    errorClass,
  );
});

test.each([
  ['HTML', response => response.end('<html>Sign in to Wi-Fi</html>')],
  ['a price of 0', sendJson({ ...QUOTE, priceGbp: '0.00' })],
  ['a negative price', sendJson({ ...QUOTE, priceGbp: '-1' })],
  ['another ticker', sendJson({ ...QUOTE, ticker: 'BP' })],
  ['another kind', sendJson({ ...QUOTE, kind: 'crypto' })],
  ['an invalid asOf', sendJson({ ...QUOTE, asOf: 'yesterday' })],
  ['a reset connection', response => response.destroy()],
])('getPrice rejects %s with Unreachable', async (_, handleRequest) => {
  const { priceSource } = await startServer(handleRequest);

  await expect(priceSource.getPrice('VOD', 'stock')).rejects.toThrow(
    Unreachable,
  );
});

test.each([
  ['before the headers', () => {}],
  ['in the body', response => response.write('{"ticker":')],
])('getPrice times out after 8 s of a hang %s', async (_, handleRequest) => {
  const { priceSource } = await startServer(handleRequest);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  const price = priceSource.getPrice('VOD', 'stock');
  await once(server, 'request');
  jest.advanceTimersByTime(8_000);

  await expect(price).rejects.toThrow(Unreachable);
});

test.each([
  ['BT.A', '/v1/prices/stock/BT.A'],
  ['A/B?x', '/v1/prices/stock/A%2FB%3Fx'],
])('getPrice sends ticker %s as one path segment', async (ticker, url) => {
  const { priceSource, requests } = await startServer(
    sendJson({ ...QUOTE, ticker }),
  );

  await priceSource.getPrice(ticker, 'stock');

  expect(requests.map(request => request.url)).toEqual([url]);
});

test('a request carries only kind and ticker', async () => {
  const { priceSource, requests, baseUrl } = await startServer(sendJson(QUOTE));
  await fetch(baseUrl);

  await priceSource.getPrice('VOD', 'stock');

  const [defaultRequest, request] = requests;
  expect(request.method).toBe('GET');
  expect(request.url).toBe('/v1/prices/stock/VOD');
  expect(request.headers).toEqual({
    ...defaultRequest.headers,
    accept: 'application/json',
  });
});

test('a trailing slash in baseUrl is ignored', async () => {
  const { requests, baseUrl } = await startServer(sendJson(QUOTE));

  await createHttpPriceSource(`${baseUrl}/`).getPrice('VOD', 'stock');

  expect(requests[0].url).toBe('/v1/prices/stock/VOD');
});

test('getPrice rejects a baseUrl that does not use HTTPS', async () => {
  const { baseUrl } = await startServer(sendJson(QUOTE));
  const priceSource = createHttpPriceSource(baseUrl.replace('http', 'ftp'));

  await expect(priceSource.getPrice('VOD', 'stock')).rejects.toThrow(
    'baseUrl must use HTTPS',
  );
});
