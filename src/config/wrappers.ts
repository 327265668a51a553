import type { Holding, IsaType, Wrapper } from '../domain/holding';

export const WRAPPER_LABELS: Record<Wrapper, string> = {
  none: 'None',
  isa: 'ISA',
  sipp: 'SIPP',
  workplace: 'Workplace',
};

export const ISA_TYPE_LABELS: Record<IsaType, string> = {
  standard: 'Standard',
  flexible: 'Flexible',
  lifetime: 'Lifetime',
};

/** Returns undefined where the category already implies the wrapper. */
export function getWrapperTag(holding: Holding): string | undefined {
  const { category, wrapper, isaType } = holding;
  if (
    wrapper === 'none' ||
    (category === 'pension' && wrapper === 'workplace')
  ) {
    return undefined;
  }
  return isaType === 'lifetime' ? 'LISA' : WRAPPER_LABELS[wrapper];
}
