import { memo, type ReactNode } from 'react';

import { ListCard } from '../../components/Card/ListCard';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import { formatRate } from '../../domain/formatter';
import { findEarliestStopAge } from '../../domain/retirement';
import {
  createRetirementInputs,
  getAnnualStatePensionPence,
  type RetirementSources,
} from '../../domain/retirementInputs';
import { calculateStatePensionAge } from '../../domain/statePension';
import { useFormatter } from '../../hooks/useFormatter';
import { useApplySettings, useSettings } from '../../hooks/useSettings';

function describeAlternative(stopAge: number | null, isOn: boolean): string {
  const age = stopAge === null ? 'No age' : `Age ${stopAge}`;
  return `${age} ${isOn ? 'without' : 'with this'}`;
}

/** Each switch shows the earliest stop age that flipping it would give. */
function AssumptionSwitchesView({
  sources,
}: {
  sources: RetirementSources;
}): ReactNode {
  const settings = useSettings();
  const applySettings = useApplySettings();
  const { formatPounds } = useFormatter();
  const statePensionPence = getAnnualStatePensionPence(settings, sources.today);
  const statePensionAge = Math.floor(
    calculateStatePensionAge(sources.birthDate),
  );

  const switches = [
    {
      key: 'isInflationIncluded',
      title: 'Rising prices',
      subtitle: `${formatRate(settings.inflationRatePct)} a year`,
    },
    {
      key: 'isStatePensionIncluded',
      title: 'State Pension',
      subtitle: `${formatPounds(statePensionPence)} a year from ${statePensionAge}`,
    },
    {
      key: 'isIncomeTaxIncluded',
      title: 'Income tax',
      subtitle:
        settings.taxRegion === 'scotland'
          ? 'On pensions, at Scottish rates'
          : 'On pensions, outside Scotland',
    },
  ] as const;

  return (
    <ListCard>
      {switches.map(({ key, ...content }) => {
        const isOn = settings[key];
        const flippedInputs = createRetirementInputs(sources, {
          ...settings,
          [key]: !isOn,
        });
        return (
          <SwitchRow
            key={key}
            {...content}
            tag={describeAlternative(findEarliestStopAge(flippedInputs), isOn)}
            isOn={isOn}
            onChange={value => applySettings({ [key]: value })}
          />
        );
      })}
    </ListCard>
  );
}

export const AssumptionSwitches = memo(AssumptionSwitchesView);
