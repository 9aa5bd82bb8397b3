import type { Page } from 'playwright-core';

import { captureOverlay } from '../support/overlayPixels';
import { waitForLayers } from '../support/previewActions';

/** A new screen size loads another area into a new GL context. */
export async function waitForMap(page: Page): Promise<void> {
  await waitForLayers(page);
  await captureOverlay(page);
}
