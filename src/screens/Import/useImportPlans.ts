import { useMemo, useState } from 'react';

import { planSeries, type SeriesPlan } from '../../domain/import/importPlan';
import type { ImportTarget } from '../../domain/import/importTarget';
import type { LoadedImport } from '../../hooks/useImportFile';

interface ImportPlans {
  plans: SeriesPlan[];
  hasEdits: boolean;
  setTarget(seriesName: string, target: ImportTarget): void;
}

/** Starts from the suggested targets, and replans only the edited series. */
export function useImportPlans({
  records,
  suggestedPlans,
}: LoadedImport): ImportPlans {
  const [editedTargets, setEditedTargets] = useState(
    new Map<string, ImportTarget>(),
  );
  const plans = useMemo(
    () =>
      suggestedPlans.map(plan => {
        const target = editedTargets.get(plan.series.name);
        return target
          ? planSeries({ series: plan.series, target }, records)
          : plan;
      }),
    [suggestedPlans, editedTargets, records],
  );

  return {
    plans,
    hasEdits: editedTargets.size > 0,
    setTarget: (seriesName, target) =>
      setEditedTargets(targets => new Map(targets).set(seriesName, target)),
  };
}
