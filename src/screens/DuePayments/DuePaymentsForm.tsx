import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StickyFooter } from '../../components/Form/StickyFooter';
import { SubmitButton } from '../../components/Form/SubmitButton';
import { Notice } from '../../components/Notice/Notice';
import { Pill } from '../../components/Pill/Pill';
import { Sheet } from '../../components/Sheet/Sheet';
import { Text } from '../../components/Text/Text';
import {
  createResolution,
  type DuePayment,
  getOccurrenceId,
} from '../../domain/duePayments';
import { LedgerError } from '../../domain/ledger/ledgerError';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useUndoToast } from '../../hooks/useUndoToast';
import { resolveDuePayments } from '../../operations/recurringContributionOperations';
import { formatCount } from '../../utils/formatCount';
import { formatResolutions } from '../../utils/formatRecurring';
import { DuePaymentSwitch } from './DuePaymentSwitch';
import { styles } from './styles';

function getSubmitLabel(confirmedCount: number, totalCount: number): string {
  const skippedCount = totalCount - confirmedCount;
  if (confirmedCount > 0 && skippedCount > 0) {
    return `Confirm ${confirmedCount}, skip ${skippedCount}`;
  }
  const verb = confirmedCount === 0 ? 'Skip' : 'Confirm';
  return `${verb} ${formatCount(totalCount, 'payment')}`;
}

export function DuePaymentsForm({
  duePayments,
}: {
  duePayments: DuePayment[];
}): ReactNode {
  // Fixed at opening, so that only the payments that were reviewed are saved.
  const [payments] = useState(duePayments);
  const [choices, setChoices] = useState(new Map<DuePayment, boolean>());
  const [refusal, setRefusal] = useState<string | null>(null);
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const closeForm = useDiscardGuard(choices.size > 0);
  const isConfirmed = (payment: DuePayment): boolean =>
    choices.get(payment) ?? !payment.isPossibleDuplicate;
  const confirmedCount = payments.filter(isConfirmed).length;

  function showRefusal(error: unknown): void {
    if (!(error instanceof LedgerError)) {
      throw error;
    }
    const refused = payments.find(row => row.holding.id === error.holdingId);
    const prefix = refused ? `${refused.holding.name}: ` : '';
    setRefusal(
      `${prefix}${error.message}. Use Change on Home, or switch it off.`,
    );
  }

  function saveChoices(): Promise<void> {
    const resolutions = payments.map(payment =>
      createResolution(payment, isConfirmed(payment)),
    );
    setRefusal(null);
    return runOperation(resolveDuePayments, resolutions).then(result => {
      showUndoToast(formatResolutions(resolutions), result);
      closeForm();
    }, showRefusal);
  }

  function toggleAll(): void {
    setChoices(new Map(payments.map(row => [row, confirmedCount === 0])));
  }

  const introduction = (
    <View style={styles.introduction}>
      <Text color="textSecondary">
        Switch off any that didn’t happen. The rest are recorded on their own
        dates.
      </Text>
      <Pill
        label={confirmedCount === 0 ? 'Switch all on' : 'Switch all off'}
        onPress={toggleAll}
      />
    </View>
  );

  return (
    <Sheet title="Payments due">
      <FlashList
        data={payments}
        keyExtractor={getOccurrenceId}
        renderItem={({ item, index }) => (
          <DuePaymentSwitch
            payment={item}
            previousDueDate={payments[index - 1]?.dueDate}
            isOn={isConfirmed(item)}
            onChange={isOn => setChoices(new Map(choices).set(item, isOn))}
          />
        )}
        ListHeaderComponent={introduction}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <StickyFooter>
        {refusal !== null && <Notice kind="error" message={refusal} />}
        <SubmitButton
          submitLabel={getSubmitLabel(confirmedCount, payments.length)}
          onSubmit={saveChoices}
        />
      </StickyFooter>
    </Sheet>
  );
}
