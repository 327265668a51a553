import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { WIDGET_SUMMARY_KEY } from '../config/sharedStorage';
import {
  buildWidgetContent,
  serializeWidgetSummary,
  type WidgetContent,
} from '../domain/widgetSummary';
import { subscribeToForeground } from '../services/appLifecycle';
import type { Services } from '../services/services';
import { useFormatter } from './useFormatter';
import { useSelectedGoalPlan } from './useGoalPlans';
import { useHasGoal } from './useGoals';
import { useNetWorthSummary } from './useHoldings';
import { useIsPro } from './useIsPro';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns undefined while loading, and null when there is nothing to show. */
function useWidgetContent(): WidgetContent | null | undefined {
  const { data: hasGoal } = useHasGoal();
  const { data: plan, isError: hasPlanError } = useSelectedGoalPlan();
  const { data: summary, isError: hasSummaryError } = useNetWorthSummary();
  const netWorthPence = summary?.netWorthPence;
  const isPro = useIsPro();
  const formatter = useFormatter();
  // Without readable data, the last summary could not follow privacy mode.
  const shouldClear = hasGoal === false || hasPlanError || hasSummaryError;

  return useMemo(() => {
    if (shouldClear) {
      return null;
    }
    return plan === undefined || netWorthPence === undefined
      ? undefined
      : buildWidgetContent({ netWorthPence, plan, isPro, formatter });
  }, [shouldClear, plan, netWorthPence, isPro, formatter]);
}

async function publishContent(
  { clock, keyValueStorage, widgetPublisher }: Services,
  content: WidgetContent | null,
): Promise<void> {
  const json = content && serializeWidgetSummary(content, clock.now());
  // Neither write waits for the other, so a failure cannot leave both stale.
  await Promise.all([
    widgetPublisher.publish(json),
    json === null
      ? keyValueStorage.removeItem(WIDGET_SUMMARY_KEY)
      : keyValueStorage.setItem(WIDGET_SUMMARY_KEY, json),
  ]);
}

/** Keeps the widgets and the watch equal to the figures in the app. */
export function useWidgetSummarySync(): void {
  const services = useServices();
  const { showErrorToast } = useToast();
  const content = useWidgetContent();

  const { mutate: publish } = useMutation({
    mutationFn: (latestContent: WidgetContent | null) =>
      publishContent(services, latestContent),
    onError: () => showErrorToast('Your widgets couldn’t be updated.'),
    // Mutations of one scope run in order, so the latest summary is kept.
    scope: { id: 'widgetSummary' },
  });

  useEffect(() => {
    if (content === undefined) {
      return undefined;
    }
    publish(content);
    // Publishing on each foreground retries a failure.
    return subscribeToForeground(services.appLifecycle, () => publish(content));
  }, [content, publish, services]);
}
