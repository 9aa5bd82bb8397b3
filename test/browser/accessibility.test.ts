import { auditAccessibility } from '../support/auditAccessibility';
import { auditTextLayout } from '../support/auditTextLayout';
import { openPreview } from '../support/openPreview';
import {
  openAr,
  openMap,
  openTab,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../support/previewActions';

const MAP_TITLE = 'Main Street as-builts';

let preview;
let signInViolations;

beforeAll(async () => {
  preview = await openPreview({ viewport: { width: 360, height: 640 } });
  signInViolations = await auditAccessibility(preview.page);
  await signIn(preview.page);
});
beforeEach(() => preview.page.reload());
afterAll(() => preview.close());

async function openArControl(page, ...buttonNames) {
  await openMap(page, MAP_TITLE);
  await openAr(page);
  await waitForLayers(page);
  for (const name of buttonNames) await pressButton(page, name);
}

async function openMapAction(page, buttonName) {
  await openMap(page, MAP_TITLE);
  await pressButton(page, buttonName);
}

async function openNewReport(page) {
  await openTab(page, 'Reports');
  await pressButton(page, 'New report');
}

it('finds no violation on Sign-in', () => {
  expect(signInViolations).toEqual([]);
});

const SCREENS = [
  ['Map Library', (page) => openTab(page, 'Maps'), MAP_TITLE],
  ['Map Detail', (page) => openMap(page), 'Opacity'],
  ['2D Map', (page) => openMapAction(page, 'Open 2D'), '2D + 3D'],
  ['Download area', (page) => openMapAction(page, 'Download for offline'), /km²/],
  ['AR View', (page) => openArControl(page), 'Refresh'],
  ['the Layers sheet', (page) => openArControl(page, 'Layers'), 'Opacity'],
  ['the Nudge sheet', (page) => openArControl(page, 'Nudge'), 'Reset'],
  ['the Tools sheet', (page) => openArControl(page, 'Tools'), 'Cross-section'],
  ['the Feature sheet', (page) => openArControl(page, 'Nearby', /^WM-/), 'Add to report'],
  ['Camera', (page) => openArControl(page, 'Camera'), /overlay/i],
  ['Reports', (page) => openTab(page, 'Reports'), 'New report'],
  ['the Report editor', openNewReport, 'Recipients'],
  ['Receivers', (page) => openTab(page, 'Receivers'), /^Connect$/],
  ['Settings', (page) => openTab(page, 'Settings'), 'Sign out'],
];

it.each(SCREENS)('finds no violation on %s', async (_name, openScreen, expectedText) => {
  await openScreen(preview.page);
  await waitForText(preview.page, expectedText);

  expect(await auditAccessibility(preview.page)).toEqual([]);
});

it.each(SCREENS)('fits the largest text on %s', async (_name, openScreen, expectedText) => {
  await openScreen(preview.page);
  await waitForText(preview.page, expectedText);

  await preview.updateSimulator({ fontScale: 2 });

  expect(await auditTextLayout(preview.page)).toEqual([]);
});

it('logs no warning or error on any of these screens', () => {
  expect(preview.consoleProblems).toEqual([]);
});

it('detects an unnamed control, a small target and faint text', async () => {
  await preview.page.setContent(
    '<button role="button"></button><p style="color: #ddd">Faint text</p>',
  );

  const ruleIds = (await auditAccessibility(preview.page)).map((text) => text.split(':')[0]);

  expect(ruleIds).toEqual(['button-name', 'color-contrast', 'target-size']);
});

it('detects a broken word and clipped text', async () => {
  await preview.page.setContent(`
    <p class="text-[16px]" style="width: 40px; overflow-wrap: anywhere">Easements</p>
    <p class="text-[16px]" style="width: 40px; overflow: hidden">Manholes</p>`);

  expect(await auditTextLayout(preview.page)).toEqual([
    'broken-word: "Easements" in "Easements"',
    'clipped-text: "Manholes" in "Manholes"',
  ]);
});
