import type { Page } from 'playwright-core';

import { captureOverlay } from '../../support/overlayPixels';
import {
  openAr,
  openMap,
  openTab,
  pressButton,
  signIn,
  waitForLayers,
  waitForText,
} from '../../support/previewActions';
import type { Scenario } from '../scenario';

const LONG_TITLE =
  'Unrecorded 50 mm gas service crosses the proposed trench at the north-east corner of Bernard Avenue and Ellis Street';

async function fillDraft(
  page: Page,
  title: string,
  category: string,
  recipients = '',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Recipients' }).fill(recipients);
  await page.getByRole('radio', { name: category }).click();
}

async function scrollToAssets(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Assets' }).scrollIntoViewIfNeeded();
}

async function dismissToast(page: Page): Promise<void> {
  await page.getByRole('alert').click();
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    async run({ page, captureState, updateSimulator }) {
      await signIn(page);
      await openTab(page, 'Reports');
      await waitForText(page, 'No reports yet');
      await captureState('empty');

      await pressButton(page, 'New report');
      await waitForText(page, 'Add a title to send.');
      await captureState('editor-blank');

      await fillDraft(page, 'Shed inside easement', 'Encroachment', 'rights-of-way@example.org');
      await updateSimulator({ hasMailAccount: false });
      await pressButton(page, 'Send');
      await waitForText(page, 'No mail account');
      await captureState('no-mail-account');

      await pressButton(page, 'OK');
      await updateSimulator({ hasMailAccount: true });
      await pressButton(page, 'Send');
      await pressButton(page, 'Close as on Android');
      await waitForText(page, 'Did you send the email?');
      await captureState('send-question');

      await pressButton(page, 'Yes, mark as sent');
      await dismissToast(page);
      await pressButton(page, 'Back');
      await pressButton(page, 'New report');
      await fillDraft(page, LONG_TITLE, 'Safety issue', 'Ann <ann@example.org>; dispatch@example');
      await captureState('editor-invalid-recipient', () => scrollToAssets(page));
      await captureState('editor-long-title', () =>
        page.getByText('Title', { exact: true }).scrollIntoViewIfNeeded(),
      );

      await pressButton(page, 'Back');
      await pressButton(page, 'New report');
      await fillDraft(page, 'Valve 2 m off record', 'Discrepancy');
      await captureState('editor-suggestion', () => scrollToAssets(page));

      await pressButton(page, 'Back');
      await waitForText(page, 'Drafts');
      await captureState('drafts-and-sent');

      await pressButton(page, /^Unrecorded/);
      await waitForText(page, 'Use this one');
      await captureState('editor-not-open');

      await pressButton(page, 'Delete report');
      await captureState('delete-confirmation');
    },
  },
  {
    name: 'field-visit',
    async run({ page, captureState }) {
      await signIn(page);
      await openMap(page);
      await openAr(page);
      await waitForLayers(page);
      await pressButton(page, 'Nearby');
      await pressButton(page, /WM-20801/);
      await pressButton(page, 'Add to report');
      await dismissToast(page);
      await pressButton(page, 'Close');
      await pressButton(page, 'Tools');
      await pressButton(page, /Cross-section/);
      await pressButton(page, 'Add to report');
      await dismissToast(page);
      await pressButton(page, 'Close');
      await pressButton(page, 'Camera');
      await waitForText(page, 'Overlay on');
      await captureState('camera', () => captureOverlay(page));

      await pressButton(page, 'Shutter');
      await pressButton(page, 'View');
      await fillDraft(page, 'Valve 2 m off record', 'Discrepancy', 'gis@example.org');
      await page
        .getByRole('textbox', { name: 'Notes' })
        .fill('Lid found in the verge, east of the mapped position.');
      await page.getByRole('switch', { name: 'Attach GIS data' }).click();
      await pressButton(page, 'Take photo');
      await page.getByRole('switch', { name: 'Overlay' }).click();
      await pressButton(page, 'Shutter');
      await dismissToast(page);
      await captureState('editor');

      await captureState('editor-measurement', async () => {
        const closedCard = page.getByRole('button', { name: /^Cross-section/, expanded: false });
        if (await closedCard.isVisible()) await closedCard.click();
        await page.getByRole('button', { name: 'Delete report' }).scrollIntoViewIfNeeded();
      });

      await pressButton(page, 'View photo 1');
      await captureState('photo-viewer');

      await pressButton(page, 'Back');
      await pressButton(page, 'Send');
      await captureState('email');

      await pressButton(page, 'Send email');
      await dismissToast(page);
      await pressButton(page, /^Cross-section/);
      await captureState('sent');
    },
  },
  {
    name: 'demo',
    options: {
      simulator: { permissions: { camera: 'denied', location: 'denied', bluetooth: 'granted' } },
    },
    async run({ page, captureState, updateSimulator }) {
      await pressButton(page, 'Try demo');
      await openTab(page, 'Reports');
      await pressButton(page, 'New report');
      await pressButton(page, 'Take photo');
      await captureState('camera-denied');

      await updateSimulator({
        permissions: { camera: 'granted', location: 'denied', bluetooth: 'granted' },
      });
      await waitForText(page, '0 of 20');
      await captureState('camera-without-location');

      await pressButton(page, 'Shutter');
      await dismissToast(page);
      await pressButton(page, 'View photo 1');
      await captureState('photo-without-position');

      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await captureState('list');
    },
  },
];
