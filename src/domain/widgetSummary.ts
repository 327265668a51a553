/**
 * The JSON value that the widgets and the watch show. Its texts are already
 * formatted and masked, so native code never handles an amount as a number.
 * WidgetSummary.swift and WidgetSummary.kt decode it: a change that they cannot
 * read needs a new version in all three files.
 */
import { z } from 'zod';

import { formatGoalHeadline, formatNeededPounds } from '../utils/formatGoal';
import { type Formatter, MASK } from './formatter';
import type { GoalPlan } from './goalPlan';

const WIDGET_SUMMARY_VERSION = 1;

const figureSchema = z.object({
  text: z.string(),
  accessibilityLabel: z.string(),
});

const widgetSummarySchema = z.object({
  version: z.literal(WIDGET_SUMMARY_VERSION),
  updatedAt: z.iso.datetime(),
  isPrivate: z.boolean(),
  isPro: z.boolean(),
  goalName: z.string(),
  progressPct: z.int().min(0).max(100),
  netWorth: figureSchema,
  progress: figureSchema,
  monthly: figureSchema,
  /** The amount to go. Null once the target is met. */
  remaining: figureSchema.nullable(),
});

type Figure = z.infer<typeof figureSchema>;

/** The summary before it is stamped for publication. */
export type WidgetContent = Omit<
  z.infer<typeof widgetSummarySchema>,
  'version' | 'updatedAt'
>;

interface WidgetInputs {
  netWorthPence: number;
  plan: GoalPlan;
  isPro: boolean;
  formatter: Formatter;
}

/** A screen reader would otherwise read the mask as four bullets. */
function createFigure(text: string, label = text): Figure {
  return { text, accessibilityLabel: label.replace(MASK, 'hidden amount') };
}

export function buildWidgetContent(inputs: WidgetInputs): WidgetContent {
  const { netWorthPence, plan, isPro, formatter } = inputs;
  const { goal, progressPct, remainingPence } = plan;
  const netWorth = formatter.formatPounds(netWorthPence);
  const remaining = formatNeededPounds(remainingPence, formatter);
  const { text, suffix } = formatGoalHeadline(plan, formatter);

  return {
    isPrivate: formatter.isMasked,
    isPro,
    goalName: goal.name,
    progressPct,
    netWorth: createFigure(netWorth, `Net worth, ${netWorth}`),
    progress: createFigure(
      `${progressPct}%`,
      `${goal.name}, ${progressPct}% there`,
    ),
    monthly: createFigure(suffix ? `${text} ${suffix}` : text),
    remaining:
      remainingPence > 0 ? createFigure(remaining, `${remaining} to go`) : null,
  };
}

/** Throws if `content` holds a value that the native decoders would refuse. */
export function serializeWidgetSummary(
  content: WidgetContent,
  updatedAt: Date,
): string {
  return JSON.stringify(
    widgetSummarySchema.parse({
      version: WIDGET_SUMMARY_VERSION,
      updatedAt: updatedAt.toISOString(),
      ...content,
    }),
  );
}
