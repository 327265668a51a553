import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

import type { Category } from '../domain/holding';

interface CategoryAppearance {
  label: string;
  groupLabel: string;
  icon: MaterialDesignIconsIconName;
}

export const CATEGORY_APPEARANCES: Record<Category, CategoryAppearance> = {
  cash: { label: 'Cash', groupLabel: 'Cash', icon: 'wallet-outline' },
  isa_fund: {
    label: 'ISA or fund',
    groupLabel: 'ISAs and funds',
    icon: 'sprout-outline',
  },
  pension: { label: 'Pension', groupLabel: 'Pensions', icon: 'beach' },
  stock: { label: 'Stock', groupLabel: 'Stocks', icon: 'chart-line' },
  crypto: { label: 'Crypto', groupLabel: 'Crypto', icon: 'bitcoin' },
  property: { label: 'Property', groupLabel: 'Property', icon: 'home-outline' },
  vehicle: { label: 'Vehicle', groupLabel: 'Vehicles', icon: 'car-outline' },
  mortgage: {
    label: 'Mortgage',
    groupLabel: 'Mortgages',
    icon: 'home-city-outline',
  },
  loan: { label: 'Loan', groupLabel: 'Loans', icon: 'bank-outline' },
  credit_card: {
    label: 'Credit card',
    groupLabel: 'Credit cards',
    icon: 'credit-card-outline',
  },
};
