import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import exportPreview from '../support/exportPreview';
import { openPreview } from '../support/openPreview';
import type { Scenario } from './scenario';

const SCENARIOS_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** A scenario continues at the last size. */
const SCREEN_SIZES = [
  { width: 1180, height: 820 },
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 700;

async function runScenario(areaName: string, scenario: Scenario): Promise<void> {
  const preview = await openPreview(scenario.options);
  const { page } = preview;

  async function captureState(stateName: string): Promise<void> {
    for (const size of SCREEN_SIZES) {
      await page.setViewportSize(size);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${stateName}-${size.width}x${size.height}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, areaName, fileName) });
    }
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
  const { filter } = parseArgs({ options: { filter: { type: 'string', default: '' } } }).values;
  exportPreview();
  for (const fileName of readdirSync(SCENARIOS_DIRECTORY)) {
    const areaName = path.basename(fileName, '.ts');
    const { scenarios } = await import(path.join(SCENARIOS_DIRECTORY, fileName));
    for (const scenario of scenarios) {
      if (`${areaName}/${scenario.name}`.startsWith(filter)) await runScenario(areaName, scenario);
    }
  }
}

void captureScreenshots();
