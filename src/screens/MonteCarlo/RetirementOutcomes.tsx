import { type ReactNode, useMemo, useState } from 'react';

import { Card } from '../../components/Card/Card';
import { QueryView } from '../../components/QueryView/QueryView';
import { StopAgeStepper } from '../../components/StopAgeStepper/StopAgeStepper';
import {
  findConfidentStopAgeInSlices,
  simulateRetirementPathsInSlices,
} from '../../domain/monteCarlo';
import { END_AGE, type RetirementInputs } from '../../domain/retirementYear';
import { ChanceHeadline } from './ChanceHeadline';
import { ConfidenceCard } from './ConfidenceCard';
import { OutcomeRange } from './OutcomeRange';
import { RiskProfileChoice } from './RiskProfileChoice';
import { useSimulation } from './useSimulation';

interface RetirementConfidenceProps {
  inputs: RetirementInputs;
  stopAge: number;
  onStopAgeChange(stopAge: number): void;
}

function RetirementConfidence({
  inputs,
  stopAge,
  onStopAgeChange,
}: RetirementConfidenceProps): ReactNode {
  const { data: confidentAge, isPlaceholderData } = useSimulation(
    'confidentStopAge',
    findConfidentStopAgeInSlices,
    inputs,
  );

  if (confidentAge === undefined || isPlaceholderData) {
    return (
      <ConfidenceCard
        title="Finding a safer age"
        subtitle="To make it 9 in 10"
        isComputing
      />
    );
  }
  if (confidentAge === null) {
    return (
      <ConfidenceCard
        title="No age makes it 9 in 10"
        subtitle="Try saving more or spending less"
      />
    );
  }
  if (confidentAge <= stopAge) {
    return (
      <ConfidenceCard
        title="You’re at 9 in 10 or better"
        subtitle={`That holds from age ${confidentAge}`}
      />
    );
  }
  return (
    <ConfidenceCard
      title={`Stop at ${confidentAge}`}
      subtitle="To make it 9 in 10"
      action={{
        label: 'Try',
        accessibilityLabel: `Try stopping at ${confidentAge}`,
        onPress: () => onStopAgeChange(confidentAge),
      }}
    />
  );
}

interface RetirementOutcomesProps {
  inputs: RetirementInputs;
  initialStopAge: number;
}

export function RetirementOutcomes({
  inputs,
  initialStopAge,
}: RetirementOutcomesProps): ReactNode {
  const { currentAge } = inputs;
  const [stopAge, setStopAge] = useState(initialStopAge);
  const query = useSimulation('retirement', simulateRetirementPathsInSlices, {
    ...inputs,
    stopAge,
  });
  const ages = useMemo(
    () =>
      Array.from(
        { length: END_AGE - currentAge + 1 },
        (_, index) => currentAge + index,
      ),
    [currentAge],
  );
  const stopIndex = stopAge - currentAge;
  const ending =
    inputs.inflationRatePct === undefined ? '' : ', in today’s money';

  return (
    <QueryView query={query}>
      {({ bands, successRate }) => (
        <>
          <ChanceHeadline
            successRate={successRate}
            outcome={`If you stop working at ${stopAge}, your money lasts to ${END_AGE}`}
          />
          <Card>
            <OutcomeRange
              bands={bands}
              axisValues={ages}
              stopIndex={stopIndex}
              defaultIndex={stopIndex > 0 ? stopIndex : bands.length - 1}
              describeBand={band =>
                `At ${currentAge + band.monthCount / 12} you’d have${ending}`
              }
            />
            <StopAgeStepper
              stopAge={stopAge}
              currentAge={currentAge}
              onChange={setStopAge}
            />
          </Card>
          <RetirementConfidence
            inputs={inputs}
            stopAge={stopAge}
            onStopAgeChange={setStopAge}
          />
          <RiskProfileChoice growthRatePct={inputs.growthRatePct} />
        </>
      )}
    </QueryView>
  );
}
