import { useNavigation } from '@react-navigation/native';

import { listAffectedAllowances } from '../../domain/allowances/allowanceUsage';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Entry } from '../../domain/entry';
import type { Holding } from '../../domain/holding';
import { getTaxYear } from '../../domain/taxYear';
import { type DialogOption, useDialogs } from '../../hooks/useDialogs';
import { useLedgerAction } from '../../hooks/useLedgerAction';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { useUndoToast } from '../../hooks/useUndoToast';
import {
  closeHolding,
  deleteHolding,
  reopenHolding,
} from '../../operations/holdingOperations';

const MENU_OPTIONS = {
  edit: { label: 'Edit holding', icon: 'pencil-outline' },
  transfer: {
    label: 'Transfer',
    description: 'Move money between your holdings',
    icon: 'swap-horizontal',
  },
  close: {
    label: 'Close holding',
    description: 'Keeps its history, and you can reopen it',
    icon: 'archive-outline',
  },
  reopen: { label: 'Reopen holding', icon: 'archive-arrow-up-outline' },
  delete: {
    label: 'Delete holding',
    icon: 'trash-can-outline',
    isDestructive: true,
  },
} satisfies Record<string, Omit<DialogOption<never>, 'value'>>;

type MenuAction = keyof typeof MENU_OPTIONS;

const OPEN_ACTIONS: MenuAction[] = ['edit', 'transfer', 'close', 'delete'];
const CLOSED_ACTIONS: MenuAction[] = ['edit', 'reopen', 'delete'];

function describeDeletion(
  holding: Holding,
  entries: readonly Entry[],
  today: CalendarDate,
): string {
  const taxYear = getTaxYear(today);
  const hasUsedAllowance = entries.some(
    entry =>
      entry.taxYear === taxYear &&
      entry.type === 'contribution' &&
      listAffectedAllowances({ ...entry, holding }).length > 0,
  );
  return [
    'All its activity goes too, and this can’t be undone. Your past net worth stays as it was.',
    hasUsedAllowance &&
      'What you paid in will no longer count toward this year’s allowance.',
    holding.archivedAt === null && 'To keep its history, close it instead.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface HoldingMenu {
  openMenu(): Promise<void>;
  reopenHolding(): Promise<void>;
}

export function useHoldingMenu(
  holding: Holding,
  entries: readonly Entry[],
): HoldingMenu {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { showToast } = useToast();
  const showUndoToast = useUndoToast();
  const runLedgerAction = useLedgerAction();
  const today = useToday();
  const isOpen = holding.archivedAt === null;
  const reference = { holdingId: holding.id };

  const handlers = {
    edit: () => navigation.navigate('HoldingForm', reference),
    transfer: () => navigation.navigate('TransferForm', reference),
    close: () =>
      runLedgerAction(closeHolding, reference, result =>
        showUndoToast('Holding closed', result),
      ),
    reopen: () =>
      runLedgerAction(reopenHolding, reference, result =>
        showUndoToast('Holding reopened', result),
      ),
    delete: confirmDeletion,
  };

  async function confirmDeletion(): Promise<void> {
    const action = await chooseOption({
      title: `Delete ${holding.name}?`,
      message: describeDeletion(holding, entries, today),
      layout: 'buttons',
      options: [
        { value: 'delete', label: 'Delete', isDestructive: true },
        ...(isOpen ? [{ value: 'close', label: 'Close instead' }] : []),
      ],
    });
    if (action === 'close') {
      await handlers.close();
    } else if (action === 'delete') {
      await runLedgerAction(deleteHolding, reference, () => {
        navigation.goBack();
        showToast('Holding deleted');
      });
    }
  }

  async function openMenu(): Promise<void> {
    const action = await chooseOption({
      title: holding.name,
      options: (isOpen ? OPEN_ACTIONS : CLOSED_ACTIONS).map(value => ({
        value,
        ...MENU_OPTIONS[value],
      })),
    });
    if (action !== null) {
      await handlers[action]();
    }
  }

  return { openMenu, reopenHolding: handlers.reopen };
}
