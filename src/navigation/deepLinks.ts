import { DEEP_LINK_URLS } from '../config/deepLinkUrls';
import type { Destination } from './types';

const DESTINATIONS_BY_URL = new Map<string, Destination>([
  [DEEP_LINK_URLS.home, { name: 'Tabs', params: { screen: 'Home' } }],
  [DEEP_LINK_URLS.plan, { name: 'Tabs', params: { screen: 'Plan' } }],
  [
    DEEP_LINK_URLS.allowances,
    { name: 'Tabs', params: { screen: 'Allowances' } },
  ],
  [DEEP_LINK_URLS.bulkUpdate, { name: 'BulkUpdate', params: undefined }],
  [DEEP_LINK_URLS.paywall, { name: 'Paywall', params: undefined }],
]);

/** Returns null for a `url` that the app does not publish. */
export function parseDeepLink(url: string): Destination | null {
  return DESTINATIONS_BY_URL.get(url) ?? null;
}
