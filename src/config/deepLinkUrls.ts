export const DEEP_LINK_URLS = {
  home: 'farthing://home',
  plan: 'farthing://plan',
  allowances: 'farthing://allowances',
  bulkUpdate: 'farthing://bulk-update',
  paywall: 'farthing://paywall',
} as const;
