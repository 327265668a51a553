import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '../../components/Bar/ProgressBar';
import { Button } from '../../components/Button/Button';
import { StickyFooter } from '../../components/Form/StickyFooter';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import type { SeriesPlan } from '../../domain/import/importPlan';
import { LedgerError } from '../../domain/ledger/ledgerError';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHaptics } from '../../hooks/useHaptics';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useStyles } from '../../hooks/useStyles';
import { useUndoToast } from '../../hooks/useUndoToast';
import { importBalances } from '../../operations/importBalances';
import { announceMessage } from '../../utils/announceMessage';
import { formatCount } from '../../utils/formatCount';
import { themedStyles } from './styles';

interface ImportFooterProps {
  plans: SeriesPlan[];
  goalId: string;
  hasEdits: boolean;
  /** Returns false, and shows why, when the review is incomplete. */
  validateReview(): boolean;
}

function describeFailure(error: unknown, plans: SeriesPlan[]): string {
  const refusedPlan = plans.find(
    ({ target }) =>
      error instanceof LedgerError &&
      target.type === 'existing' &&
      target.holding.id === error.holdingId,
  );
  return refusedPlan
    ? `Nothing was imported, because “${refusedPlan.series.name}” doesn’t fit its later entries. Skip it, or add it as a new holding.`
    : 'That didn’t import, and nothing has changed. Please try again.';
}

export function ImportFooter({
  plans,
  goalId,
  hasEdits,
  validateReview,
}: ImportFooterProps): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const runOperation = useRunOperation();
  const showUndoToast = useUndoToast();
  const triggerHaptic = useHaptics();
  const [progress, setProgress] = useState<number | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const closeScreen = useDiscardGuard(hasEdits && progress === null);
  const count = plans.reduce((sum, plan) => sum + plan.valuations.length, 0);
  const countText = formatCount(count, 'balance');

  async function runImport(): Promise<void> {
    if (!validateReview()) {
      return triggerHaptic('error');
    }
    setFailureMessage(null);
    setProgress(0);
    announceMessage(`Importing ${countText}`);
    try {
      const input = { assignments: plans, goalId, onProgress: setProgress };
      const result = await runOperation(importBalances, input);
      showUndoToast(`Imported ${countText}`, result);
      if (navigation.isFocused()) {
        closeScreen();
      }
    } catch (error) {
      triggerHaptic('error');
      setFailureMessage(describeFailure(error, plans));
      setProgress(null);
    }
  }

  if (progress !== null) {
    return (
      <StickyFooter>
        <View style={styles.progress}>
          <Text weight="medium">Importing {countText}…</Text>
          <ProgressBar
            fraction={progress}
            accessibilityLabel="Import progress"
          />
        </View>
      </StickyFooter>
    );
  }
  if (count === 0) {
    return (
      <StickyFooter>
        <Text color="textSecondary" align="center">
          There’s nothing new to import.
        </Text>
        <Button label="Done" variant="secondary" onPress={closeScreen} />
      </StickyFooter>
    );
  }
  return (
    <StickyFooter>
      {failureMessage !== null && (
        <Notice kind="error" message={failureMessage} />
      )}
      <Button label={`Import ${countText}`} onPress={runImport} />
    </StickyFooter>
  );
}
