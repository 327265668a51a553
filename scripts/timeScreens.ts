/**
 * Times a walk through the app on the large scenario, in a production build of
 * the preview. The figure is the CPU time of Chromium's main thread from a tap
 * until it is idle again, with JavaScript interpreted, as it is on Hermes.
 */
import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

import { type CDPSession, chromium, type Page } from '@playwright/test';
import { preview } from 'vite';

import {
  printTableHeader,
  printTableRow,
} from '../benchmarks/support/markdownTable';
import { calculateMedian } from '../benchmarks/support/measure';
import { DEFAULT_NOW } from '../dev/fakeClock';
import { findChromiumPath } from '../e2e/support/findChromiumPath';

interface Step {
  /** A step without a name only leads to the next one. */
  name?: string;
  role: 'tab' | 'button' | 'radio';
  label: RegExp;
  /** Typed into the Amount field before the tap. */
  amount?: string;
}

interface Usage {
  cpuMs: number;
  statementCount: number;
}

interface StepCost extends Usage {
  longestTaskMs: number;
}

const BACK: Step = { role: 'button', label: /^Back$/ };
const CLOSE: Step = { role: 'button', label: /^Close$/ };

const STEPS: Step[] = [
  { name: 'Home’s chart, All', role: 'radio', label: /^All/ },
  { name: 'What moved', role: 'button', label: /^Past month$/ },
  BACK,
  { name: 'Plan', role: 'tab', label: /^Plan/ },
  { name: 'Goal form', role: 'button', label: /^Edit goal$/ },
  CLOSE,
  { name: 'Retirement', role: 'button', label: /^When could I retire/ },
  BACK,
  { name: 'Range of outcomes', role: 'button', label: /^If markets disap/ },
  BACK,
  { name: 'Allowances', role: 'tab', label: /^Allowances/ },
  { name: 'Settings', role: 'tab', label: /^Settings/ },
  { name: 'Holdings', role: 'tab', label: /^Holdings/ },
  { name: 'Update all', role: 'button', label: /^Update all$/ },
  BACK,
  { name: 'Holding form', role: 'button', label: /^Add a holding$/ },
  CLOSE,
  { name: 'Holding detail', role: 'button', label: /^Savings account/ },
  { name: 'Payment form', role: 'button', label: /^Pay in or out$/ },
  {
    name: 'Save a payment, with every tab mounted',
    role: 'button',
    label: /^Save$/,
    amount: '100',
  },
];

const VITE_CONFIG_PATH = 'dev/preview/vite.config.mts';
const BUILD_DIRECTORY = resolve('dist/production');
const RUN_COUNT = 3;
const LAUNCH_TIMEOUT_MS = 120_000;
const IDLE_INTERVAL_MS = 300;
const IDLE_CPU_MS = 3;

/** Runs in the page. Chromium reports only the tasks of 50 ms or more. */
const OBSERVE_LONG_TASKS = `
  window.longTasksMs = [];
  new PerformanceObserver(list =>
    longTasksMs.push(...list.getEntries().map(task => task.duration)),
  ).observe({ type: 'longtask' });`;

async function readUsage(session: CDPSession, page: Page): Promise<Usage> {
  const { metrics } = await session.send('Performance.getMetrics');
  const taskSeconds = metrics.find(({ name }) => name === 'TaskDuration');
  return {
    cpuMs: (taskSeconds?.value ?? NaN) * 1000,
    statementCount: await page.evaluate(
      'window.fakes?.sqlDriver.statementCount ?? 0',
    ),
  };
}

async function waitUntilIdle(session: CDPSession, page: Page): Promise<Usage> {
  let usage = await readUsage(session, page);
  for (;;) {
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    const nextUsage = await readUsage(session, page);
    if (nextUsage.cpuMs - usage.cpuMs < IDLE_CPU_MS) {
      return usage;
    }
    usage = nextUsage;
  }
}

/** Finds the target first, because Playwright's search runs in the page. */
async function measureStep(
  session: CDPSession,
  page: Page,
  { role, label, amount }: Step,
): Promise<StepCost> {
  if (amount !== undefined) {
    await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  }
  await page.getByRole(role, { name: label }).first().hover();
  const before = await waitUntilIdle(session, page);
  await page.evaluate('longTasksMs = []');
  await page.mouse.down();
  await page.mouse.up();
  const after = await waitUntilIdle(session, page);
  return {
    cpuMs: after.cpuMs - before.cpuMs,
    statementCount: after.statementCount - before.statementCount,
    longestTaskMs: await page.evaluate('Math.max(0, ...longTasksMs)'),
  };
}

async function launchApp(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.getByTestId('net-worth').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

async function measureSteps(url: string): Promise<Map<Step, StepCost[]>> {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    // Unlike --jitless, this keeps the WebAssembly that SQLite and Skia need.
    args: [
      '--js-flags=--max-optimized-bytecode-size=0 --no-maglev --no-sparkplug',
    ],
  });
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
  });
  page.on('pageerror', error => {
    throw error;
  });
  await page.addInitScript(OBSERVE_LONG_TASKS);
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  await launchApp(page, `${url}?scenario=large&now=${DEFAULT_NOW}`);

  const costsByStep = new Map(STEPS.map(step => [step, [] as StepCost[]]));
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    await waitUntilIdle(session, page);
    await launchApp(page, url);
    for (const step of STEPS) {
      costsByStep.get(step)?.push(await measureStep(session, page, step));
    }
  }
  await browser.close();
  return costsByStep;
}

function formatCosts(costs: StepCost[]): string[] {
  const getMedian = (key: keyof StepCost): number =>
    Math.round(calculateMedian(costs.map(cost => cost[key])));
  const longestTaskMs = getMedian('longestTaskMs');
  return [
    `${getMedian('cpuMs')} ms`,
    longestTaskMs === 0 ? 'under 50 ms' : `${longestTaskMs} ms`,
    `${getMedian('statementCount')}`,
  ];
}

async function timeScreens(): Promise<void> {
  execFileSync(
    'vite',
    [
      'build',
      '--config',
      VITE_CONFIG_PATH,
      '--outDir',
      BUILD_DIRECTORY,
      '--logLevel',
      'error',
    ],
    {
      env: { ...process.env, NODE_ENV: 'production' },
      stdio: 'inherit',
    },
  );
  const server = await preview({
    configFile: VITE_CONFIG_PATH,
    build: { outDir: BUILD_DIRECTORY },
  });
  const costsByStep = await measureSteps(server.resolvedUrls?.local[0] ?? '');
  await server.close();

  printTableHeader(['Screen', 'CPU time', 'Longest task', 'SQL statements']);
  for (const [{ name }, costs] of costsByStep) {
    if (name !== undefined) {
      printTableRow([name, ...formatCosts(costs)]);
    }
  }
}

timeScreens();
