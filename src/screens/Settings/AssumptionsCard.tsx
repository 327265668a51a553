import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { formatRate } from '../../domain/formatter';
import {
  type AllowanceLimitKind,
  getAllowanceLimitPence,
} from '../../domain/settings/allowanceSettings';
import { getTaxYear } from '../../domain/taxYear';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/formatDate';

export function AssumptionsCard(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const today = useToday();
  const { formatExact } = useFormatter();
  const { birthDate, growthRatePct, pensionAccessAge } = settings;

  const formatLimit = (kind: AllowanceLimitKind): string =>
    formatExact(getAllowanceLimitPence(settings, kind, getTaxYear(today)));

  return (
    <ListCard>
      <ListRow
        icon="trending-up"
        title="Growth rate"
        detail={`${formatRate(growthRatePct)} a year`}
        hasChevron
        onPress={() => navigation.navigate('GrowthRateForm')}
      />
      <ListRow
        icon="cake-variant-outline"
        title="Date of birth"
        detail={birthDate ? formatShortDate(birthDate, today) : 'Not set'}
        hasChevron
        onPress={() => navigation.navigate('BirthDateForm')}
      />
      <ListRow
        icon="sprout-outline"
        title="ISA allowance"
        detail={formatLimit('isa')}
        hasChevron
        onPress={() =>
          navigation.navigate('AllowanceLimitForm', { kind: 'isa' })
        }
      />
      <ListRow
        icon="beach"
        title="Pension allowance"
        detail={formatLimit('pension')}
        hasChevron
        onPress={() =>
          navigation.navigate('AllowanceLimitForm', { kind: 'pension' })
        }
      />
      <ListRow
        icon="key-outline"
        title="Pension access age"
        detail={String(pensionAccessAge)}
        hasChevron
        onPress={() => navigation.navigate('PensionAccessAgeForm')}
      />
    </ListCard>
  );
}
