import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SimulationOptions } from '../../domain/monteCarlo';
import { VOLATILITY_PCT_BY_RISK_PROFILE } from '../../domain/settings/retirementSettings';
import { useSettings } from '../../hooks/useSettings';
import {
  runInSlices,
  type SlicedComputation,
} from '../../utils/slicedComputation';

export const PATH_COUNT = 5_000;

/** Fixed, so that the figures change only when an input does. */
const SEED = 1;

/**
 * Runs `simulate` in slices and caches its result by `name` and `inputs`. While
 * new inputs compute, the previous result stays and `isPlaceholderData` is set.
 */
export function useSimulation<Inputs extends object, Result>(
  name: string,
  simulate: (inputs: Inputs & SimulationOptions) => SlicedComputation<Result>,
  inputs: Inputs,
): UseQueryResult<Result> {
  const volatilityPct =
    VOLATILITY_PCT_BY_RISK_PROFILE[useSettings().riskProfile];
  const options = {
    ...inputs,
    volatilityPct,
    pathCount: PATH_COUNT,
    seed: SEED,
  };
  return useQuery({
    queryKey: ['simulation', name, options],
    queryFn: ({ signal }) => runInSlices(simulate(options), signal),
    networkMode: 'always',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
