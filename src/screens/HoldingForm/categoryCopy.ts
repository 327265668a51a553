import type { Category } from '../../domain/holding';

interface CategoryCopy {
  exampleName: string;
  amountLabel: string;
  amountHint?: string;
}

export const CATEGORY_COPY: Record<Category, CategoryCopy> = {
  cash: { exampleName: 'Easy access saver', amountLabel: 'Balance' },
  isa_fund: { exampleName: 'Global tracker', amountLabel: 'Value' },
  pension: { exampleName: 'Work pension', amountLabel: 'Value' },
  stock: { exampleName: 'Vodafone', amountLabel: 'Value' },
  crypto: { exampleName: 'Bitcoin', amountLabel: 'Value' },
  property: {
    exampleName: 'Home',
    amountLabel: 'Value',
    amountHint: 'What it would sell for. Add any mortgage under “I owe”.',
  },
  vehicle: {
    exampleName: 'Car',
    amountLabel: 'Value',
    amountHint: 'What it would sell for. Add any finance under “I owe”.',
  },
  mortgage: { exampleName: 'Home mortgage', amountLabel: 'Amount owed' },
  loan: {
    exampleName: 'Car loan',
    amountLabel: 'Amount owed',
    amountHint:
      'If it counts toward your goal, you’ll save enough to clear it too. You may want to leave out a student loan.',
  },
  credit_card: { exampleName: 'Everyday card', amountLabel: 'Amount owed' },
};
