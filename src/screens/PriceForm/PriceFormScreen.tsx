import type { ReactNode } from 'react';

import { HoldingSummary } from '../../components/LedgerForm/HoldingSummary';
import { LedgerFormSheet } from '../../components/LedgerForm/LedgerFormSheet';
import { PriceField } from '../../components/LedgerForm/PriceField';
import { RecordSheet } from '../../components/LedgerForm/RecordSheet';
import { Text } from '../../components/Text/Text';
import { priceFormSchema } from '../../domain/entryForms';
import { calculateMarketValuePence } from '../../domain/money';
import { getPriceKey, type PriceKey } from '../../domain/price';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useHaptics } from '../../hooks/useHaptics';
import { useHolding } from '../../hooks/useHoldings';
import { useLedgerForm } from '../../hooks/useLedgerForm';
import { useRunOperation } from '../../hooks/useRunOperation';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { saveManualPrice } from '../../operations/priceOperations';

const TITLE = 'Update price';

interface PriceFormProps {
  holding: ValuedHolding;
  priceKey: PriceKey;
}

function PriceForm({ holding, priceKey }: PriceFormProps): ReactNode {
  const { priceSource } = useServices();
  const runOperation = useRunOperation();
  const triggerHaptic = useHaptics();
  const { showToast } = useToast();
  const { form, submitForm } = useLedgerForm({
    schema: priceFormSchema,
    defaultValues: { price: '', priceUnit: 'pounds' },
    getErrorField: () => 'price' as const,
  });
  const { data: preview } = priceFormSchema.safeParse(form.watch());

  async function savePrice({ priceGbp }: { priceGbp: string }): Promise<void> {
    await runOperation(saveManualPrice, { ...priceKey, priceGbp });
    triggerHaptic('success');
    showToast('Price updated');
  }

  return (
    <LedgerFormSheet
      title={TITLE}
      form={form}
      submitLabel="Save"
      onSubmit={() => submitForm(savePrice)}>
      <HoldingSummary
        holding={holding}
        previewPence={
          preview &&
          calculateMarketValuePence(holding.quantity ?? '0', preview.priceGbp)
        }
      />
      <PriceField autoFocus />
      <Text variant="caption" color="textSecondary">
        {`This price applies to all your ${priceKey.ticker}`}
        {priceSource === null ? '.' : ' until a live one arrives.'}
        {priceKey.kind === 'stock' &&
          ' London shares are usually quoted in pence.'}
      </Text>
    </LedgerFormSheet>
  );
}

export function PriceFormScreen({
  route,
}: ScreenProps<'PriceForm'>): ReactNode {
  return (
    <RecordSheet title={TITLE} query={useHolding(route.params.holdingId)}>
      {holding => {
        const priceKey = getPriceKey(holding);
        return priceKey && <PriceForm holding={holding} priceKey={priceKey} />;
      }}
    </RecordSheet>
  );
}
