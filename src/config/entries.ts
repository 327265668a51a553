import type { IconName } from '../components/Icon/Icon';
import type { Entry } from '../domain/entry';
import { type Category, isLiability } from '../domain/holding';
import type { Tone } from '../styles/tones';

const ENTRY_APPEARANCES = {
  valuation: { title: 'Value updated', icon: 'update', tone: 'cyan' },
  debtValuation: { title: 'Balance updated', icon: 'update', tone: 'cyan' },
  contribution: { title: 'Paid in', icon: 'arrow-up', tone: 'green' },
  withdrawal: { title: 'Taken out', icon: 'arrow-down', tone: 'red' },
  repayment: { title: 'Repayment', icon: 'arrow-down', tone: 'green' },
  borrowing: { title: 'Borrowed more', icon: 'arrow-up', tone: 'red' },
  transferIn: { title: 'Transfer in', icon: 'swap-horizontal', tone: 'violet' },
  transferOut: {
    title: 'Transfer out',
    icon: 'swap-horizontal',
    tone: 'violet',
  },
  bonus: { title: 'Government bonus', icon: 'gift-outline', tone: 'green' },
  allowanceOnly: {
    title: 'Paid in since 6 April',
    icon: 'shield-check-outline',
    tone: 'grey',
  },
  opening: { title: 'Starting value', icon: 'flag-outline', tone: 'amber' },
  firstPrice: { title: 'First price', icon: 'tag-outline', tone: 'amber' },
  unitsAdded: { title: 'Added', icon: 'plus', tone: 'amber' },
  unitsRemoved: { title: 'Removed', icon: 'minus', tone: 'grey' },
  closing: { title: 'Closed', icon: 'archive-outline', tone: 'grey' },
} satisfies Record<string, EntryAppearance>;

interface EntryAppearance {
  title: string;
  icon: IconName;
  tone: Tone;
}

type EntryKind = keyof typeof ENTRY_APPEARANCES;

function getContributionKind(entry: Entry): EntryKind {
  if (entry.isAllowanceOnly) {
    return 'allowanceOnly';
  }
  if (entry.paymentSource === 'lifetime_isa_bonus') {
    return 'bonus';
  }
  return entry.counterpartTaxTreatment ? 'transferIn' : 'contribution';
}

function getEntryKind(entry: Entry, isDebt: boolean): EntryKind {
  switch (entry.type) {
    case 'valuation':
      return isDebt ? 'debtValuation' : 'valuation';
    case 'contribution':
      return isDebt ? 'repayment' : getContributionKind(entry);
    case 'withdrawal':
      if (isDebt) {
        return 'borrowing';
      }
      return entry.counterpartTaxTreatment ? 'transferOut' : 'withdrawal';
    case 'added':
      if (entry.quantityDelta === null) {
        return 'opening';
      }
      return entry.quantityDelta === '0' ? 'firstPrice' : 'unitsAdded';
    case 'removed':
      return entry.isClosing ? 'closing' : 'unitsRemoved';
  }
}

/** `category` is that of the entry's holding. */
export function getEntryAppearance(
  entry: Entry,
  category: Category,
): EntryAppearance {
  return ENTRY_APPEARANCES[getEntryKind(entry, isLiability(category))];
}

/** Labels of the actions that change a holding's value, which also title their forms. */
export function getEntryActionLabels(category: Category): {
  valuation: string;
  payment: string;
} {
  return isLiability(category)
    ? { valuation: 'Update balance', payment: 'Repay or borrow' }
    : { valuation: 'Update value', payment: 'Pay in or out' };
}
