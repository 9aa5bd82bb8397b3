import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { auditAccessibility } from '../support/auditAccessibility';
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

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    'large-text': { type: 'boolean', default: false },
  },
});

/** Doubles every text size class, as a phone's largest text setting does. */
const DOUBLE_TEXT_SIZE_SCRIPT = `
  for (const { style, selectorText } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (selectorText?.startsWith('.text-') && style.fontSize) style.fontSize = 'calc(2 * ' + style.fontSize + ')';
    if (selectorText?.startsWith('.leading-')) style.lineHeight = 'calc(2 * ' + style.lineHeight + ')';
  }`;

async function runScenario(areaName: string, scenario: Scenario): Promise<void> {
  const preview = await openPreview(scenario.options);
  const { page } = preview;
  const directoryName = options['large-text'] ? `${areaName}-large-text` : areaName;
  if (options['large-text']) await page.evaluate(DOUBLE_TEXT_SIZE_SCRIPT);

  async function captureState(stateName: string, waitUntilReady?: () => Promise<unknown>) {
    for (const size of SCREEN_SIZES) {
      await page.setViewportSize(size);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await waitUntilReady?.();
      const fileName = `${stateName}-${size.width}x${size.height}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, fileName) });
    }
    console.log(`screenshots/${directoryName}/${stateName}`);
    for (const violation of await auditAccessibility(page)) {
      console.warn(`Accessibility: ${violation}`);
    }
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
  for (const fileName of readdirSync(SCENARIOS_DIRECTORY)) {
    const areaName = path.basename(fileName, '.ts');
    const { scenarios } = await import(path.join(SCENARIOS_DIRECTORY, fileName));
    for (const scenario of scenarios) {
      if (`${areaName}/${scenario.name}`.startsWith(options.filter))
        await runScenario(areaName, scenario);
    }
  }
}

void captureScreenshots();
