import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '../../components/Field/FormTextField';
import { Icon } from '../../components/Icon/Icon';
import { FieldRow } from '../../components/LedgerForm/FieldRow';
import { PriceField } from '../../components/LedgerForm/PriceField';
import { QuantityField } from '../../components/LedgerForm/QuantityField';
import { Pill } from '../../components/Pill/Pill';
import { Spinner } from '../../components/Spinner/Spinner';
import type { Category } from '../../domain/holding';
import {
  type HoldingFormValues,
  previewMarketValuePence,
} from '../../domain/holdingForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { styles } from './styles';
import type { TickerCheck } from './useTickerCheck';

const STATUS_HINTS = {
  idle: undefined,
  checking: 'Checking…',
  unknown: 'No match for that ticker',
  unavailable: 'No live price, so enter one below',
};

function getUnitCopy(category: Category): {
  noun: string;
  exampleTicker: string;
} {
  if (category === 'crypto') {
    return { noun: 'coin', exampleTicker: 'BTC' };
  }
  return category === 'stock'
    ? { noun: 'share', exampleTicker: 'VOD' }
    : { noun: 'unit', exampleTicker: 'VWRP' };
}

function TickerStatusIcon({ status }: Pick<TickerCheck, 'status'>): ReactNode {
  switch (status) {
    case 'checking':
      return <Spinner />;
    case 'verified':
      return <Icon name="check-circle" color="accent" />;
    case 'unknown':
      return <Icon name="alert-circle" color="negative" />;
    default:
      return null;
  }
}

interface TickerFieldsProps {
  values: HoldingFormValues;
  tickerCheck: TickerCheck;
}

export function TickerFields({
  values,
  tickerCheck,
}: TickerFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<HoldingFormValues>();
  const { formatExact, formatPrice } = useFormatter();
  const [isPriceRequested, setIsPriceRequested] = useState(false);
  const { noun, exampleTicker } = getUnitCopy(values.category);
  const valuePence = previewMarketValuePence(values, tickerCheck.quote);
  const hasPriceField =
    isPriceRequested ||
    values.price !== '' ||
    tickerCheck.status === 'unavailable';
  const tickerHint =
    tickerCheck.status === 'verified'
      ? `${formatPrice(tickerCheck.quote.priceGbp)} a ${noun}`
      : STATUS_HINTS[tickerCheck.status];
  useAnnouncement(
    tickerCheck.status === 'checking' ? null : (tickerHint ?? null),
  );

  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="ticker"
          label="Ticker"
          placeholder={`e.g. ${exampleTicker}`}
          hint={tickerHint}
          trailing={<TickerStatusIcon status={tickerCheck.status} />}
          autoCapitalize="characters"

          autoCorrect={false}
          onNext={() => setFocus('quantity')}
        />
        <QuantityField
          name="quantity"
          hint={
            valuePence === null ? undefined : `Worth ${formatExact(valuePence)}`
          }
        />
      </FieldRow>
      {hasPriceField ? (
        <PriceField isOptional autoFocus={isPriceRequested} />
      ) : (
        <View style={styles.priceAction}>
          <Pill
            label="Enter a price yourself"
            icon="pencil-outline"
            onPress={() => setIsPriceRequested(true)}
          />
        </View>
      )}
    </>
  );
}
