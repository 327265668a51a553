import { z } from 'zod';

import { PRICE_KINDS, type PriceKind, type PriceQuote } from '../domain/price';
import {
  type PriceSource,
  Refused,
  UnknownTicker,
  Unreachable,
} from './priceSource';

const REQUEST_TIMEOUT_MS = 8_000;
const REFUSED_STATUSES = [401, 403, 429];
// Tickers reveal what the user holds, so they leave the device only over TLS.
const SECURE_URL_PATTERN =
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/i;

const quoteSchema = z.object({
  ticker: z.string(),
  kind: z.enum(PRICE_KINDS),
  priceGbp: z
    .string()
    .regex(/^\d{1,9}(\.\d{1,30})?$/)
    .refine(priceGbp => Number(priceGbp) > 0),
  asOf: z.iso
    .datetime({ offset: true })
    .transform(asOf => new Date(asOf).toISOString()),
});

/** The timeout covers the body too, because a server can stall mid-response. */
async function fetchJson(url: string): Promise<unknown> {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      headers: { Accept: 'application/json' },
      credentials: 'omit',
      signal: controller.signal,
    });
    assertSuccessStatus(response.status);
    return await response.json();
  } catch (error) {
    throw error instanceof UnknownTicker || error instanceof Refused
      ? error
      : new Unreachable(`price request failed: ${String(error)}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

function assertSuccessStatus(status: number): void {
  const message = `status must be 200, received ${status}`;
  if (status === 404) {
    throw new UnknownTicker(message);
  }
  if (REFUSED_STATUSES.includes(status)) {
    throw new Refused(message);
  }
  if (status !== 200) {
    throw new Error(message);
  }
}

function parseQuote(
  body: unknown,
  ticker: string,
  kind: PriceKind,
): PriceQuote {
  const { data: quote, error } = quoteSchema.safeParse(body);
  if (error) {
    throw new Unreachable(`invalid price body: ${z.prettifyError(error)}`);
  }
  if (quote.ticker !== ticker || quote.kind !== kind) {
    throw new Unreachable('price body has a different ticker or kind');
  }
  return quote;
}

/** Implements the client side of docs/price-endpoint.md. */
export function createHttpPriceSource(baseUrl: string): PriceSource {
  const pricesUrl = `${baseUrl.replace(/\/+$/, '')}/v1/prices`;
  return {
    async getPrice(ticker, kind) {
      if (!SECURE_URL_PATTERN.test(baseUrl)) {
        throw new Unreachable(`baseUrl must use HTTPS, received "${baseUrl}"`);
      }
      const url = `${pricesUrl}/${kind}/${encodeURIComponent(ticker)}`;
      return parseQuote(await fetchJson(url), ticker, kind);
    },
  };
}
