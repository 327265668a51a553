import type { IsoInstant } from '../src/domain/calendarDate';
import type { PriceKind } from '../src/domain/price';
import type { Clock } from '../src/services/clock';
import {
  type PriceSource,
  Refused,
  UnknownTicker,
  Unreachable,
} from '../src/services/priceSource';
import { sleep } from './sleep';

export const PRICE_SOURCE_MODES = [
  'normal',
  'slow',
  'offline',
  'refusing',
] as const;
export type PriceSourceMode = (typeof PRICE_SOURCE_MODES)[number];

/** Longer than the app's 8-second price timeout. */
const SLOW_RESPONSE_MS = 10_000;

/** Illustrative prices in pounds. BNB is both a share and a coin. */
export const FAKE_PRICES_GBP: Record<PriceKind, Record<string, string>> = {
  stock: {
    VOD: '0.72',
    'BT.A': '1.684',
    AZN: '118.42',
    LLOY: '0.7436',
    RR: '9.82',
    SHEL: '26.15',
    TSCO: '4.126',
    ULVR: '46.3',
    BNB: '12.4',
    ISF: '8.914',
    SMT: '10.85',
    VUSA: '94.27',
    VWRL: '116.38',
    VWRP: '121.56',
  },
  crypto: {
    BTC: '68250',
    ETH: '2480.5',
    SOL: '118.64',
    DOGE: '0.12345678',
    BNB: '512.3',
  },
};

interface FakeQuote {
  ticker: string;
  kind: PriceKind;
  priceGbp: string;
  /** Defaults to the time of each request. */
  asOf?: IsoInstant;
}

export interface FakePriceSource extends PriceSource {
  mode: PriceSourceMode;
  readonly requests: Array<{ ticker: string; kind: PriceKind }>;
  /** Adds a ticker to the table or replaces its price. */
  setPrice(quote: FakeQuote): void;
}

export function createFakePriceSource(clock: Clock): FakePriceSource {
  const overrides = new Map<string, FakeQuote>();
  const priceSource: FakePriceSource = {
    mode: 'normal',
    requests: [],
    setPrice(quote) {
      overrides.set(`${quote.kind}:${quote.ticker}`, quote);
    },
    async getPrice(ticker, kind) {
      priceSource.requests.push({ ticker, kind });
      await simulateNetwork(priceSource.mode);
      const override = overrides.get(`${kind}:${ticker}`);
      const priceGbp = override?.priceGbp ?? FAKE_PRICES_GBP[kind][ticker];
      if (priceGbp === undefined) {
        throw new UnknownTicker(`no ${kind} price for ticker "${ticker}"`);
      }
      const asOf = override?.asOf ?? clock.now().toISOString();
      return { ticker, kind, priceGbp, asOf };
    },
  };
  return priceSource;
}

async function simulateNetwork(mode: PriceSourceMode): Promise<void> {
  if (mode === 'offline') {
    throw new Unreachable('price source mode is "offline"');
  }
  if (mode === 'refusing') {
    throw new Refused('price source mode is "refusing"');
  }
  if (mode === 'slow') {
    await sleep(SLOW_RESPONSE_MS);
  }
}
