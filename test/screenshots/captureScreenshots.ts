import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { auditAccessibility } from '../support/auditAccessibility';
import { auditTextLayout } from '../support/auditTextLayout';
import exportPreview from '../support/exportPreview';
import { openPreview, type Preview } from '../support/openPreview';
import type { Scenario } from './scenario';
import { MARK_DRAWN_CANVASES_SCRIPT, waitUntilDrawn } from './waitUntilDrawn';

const SCENARIOS_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Software rendering of a tablet's screen is slow on a busy machine. */
const ACTION_TIMEOUT_MS = 120_000;

const { values: options } = parseArgs({
  options: {
    concurrency: { type: 'string', default: '4' },
    filter: { type: 'string', default: '' },
    sizes: { type: 'string', default: '1180x820,820x1180,360x640@2,360x640,390x844' },
  },
});

/** `size` is `WIDTHxHEIGHT`, optionally followed by `@FONT_SCALE`. */
async function applySize({ page, updateSimulator }: Preview, size: string): Promise<void> {
  const [width, height, fontScale = 1] = size.split(/[x@]/).map(Number);
  await page.setViewportSize({ width, height });
  await updateSimulator({ fontScale });
}

function reportViolations(fileName: string, violations: string[]): void {
  for (const violation of violations) {
    process.exitCode = 1;
    console.error(`${fileName}: ${violation}`);
  }
}

async function runScenario(areaName: string, scenario: Scenario): Promise<void> {
  const preview = await openPreview(scenario.options);
  const { page } = preview;
  const scenarioSize = page.viewportSize()!;
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(MARK_DRAWN_CANVASES_SCRIPT);
  await page.evaluate(MARK_DRAWN_CANVASES_SCRIPT);

  async function captureState(stateName: string, waitUntilReady?: () => Promise<unknown>) {
    for (const size of options.sizes.split(',')) {
      const fileName = `${areaName}/${stateName}-${size}.png`;
      await applySize(preview, size);
      await waitUntilDrawn(page);
      await waitUntilReady?.();
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      reportViolations(fileName, await auditTextLayout(page));
      reportViolations(fileName, await auditAccessibility(page));
    }
    await applySize(preview, `${scenarioSize.width}x${scenarioSize.height}`);
    await waitUntilDrawn(page);
    console.log(`screenshots/${areaName}/${stateName}`);
  }

  try {
    await scenario.run({ ...preview, captureState });
  } catch (error) {
    process.exitCode = 1;
    const failurePath = path.join(OUTPUT_DIRECTORY, 'failures', `${areaName}-${scenario.name}.png`);
    console.error(`${areaName}/${scenario.name} failed; see ${failurePath}`, error);
    await page.screenshot({ path: failurePath });
  } finally {
    new Set(preview.consoleProblems).forEach((problem) => console.warn(`Browser: ${problem}`));
    await preview.close();
  }
}

async function captureScreenshots(): Promise<void> {
  exportPreview();
  const limitConcurrency = pLimit(Number(options.concurrency));
  const runs: Promise<void>[] = [];
  for (const fileName of readdirSync(SCENARIOS_DIRECTORY)) {
    const areaName = path.basename(fileName, '.ts');
    const { scenarios } = await import(path.join(SCENARIOS_DIRECTORY, fileName));
    for (const scenario of scenarios) {
      if (!`${areaName}/${scenario.name}`.startsWith(options.filter)) continue;
      runs.push(limitConcurrency(() => runScenario(areaName, scenario)));
    }
  }
  await Promise.all(runs);
}

void captureScreenshots();
