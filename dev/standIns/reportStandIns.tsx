import { captureRef } from 'react-native-view-shot';

import type { MailService } from '@/services/mail/mailService';
import { ImageLayer } from '@/services/photos/ImageLayer';
import type { PhotoService } from '@/services/photos/photoService';
import type { Services } from '@/services/services';

import type { SimulatorStore } from '../simulator/simulatorStore';
import { createFileStandIn } from './fileStandIn';
import { showMailPreview } from './MailPreview';

/** html2canvas finds the text baseline with an inline image, which Tailwind's reset makes a block. */
const BASELINE_PROBE_STYLE = '<style>body > div > span + img { display: inline }</style>';

export function createReportStandIns(
  simulator: SimulatorStore,
): Pick<Services, 'files' | 'photos' | 'mail'> {
  document.head.insertAdjacentHTML('beforeend', BASELINE_PROBE_STYLE);
  const files = createFileStandIn(simulator);
  const photos: PhotoService = {
    ImageLayer,
    captureJpeg(viewRef) {
      // view-shot uses html2canvas, which clones the page and warns about each WebGL canvas.
      for (const canvas of document.querySelectorAll('canvas')) {
        canvas.setAttribute('data-html2canvas-ignore', '');
      }
      // The drawn street compresses so well that one quality always fits the byte budget.
      return captureRef(viewRef, { format: 'jpg', quality: 0.8, result: 'data-uri' });
    },
  };
  const mail: MailService = {
    isAvailable: async () => simulator.getState().hasMailAccount,
    composeMessage: async (message) =>
      showMailPreview(message, message.attachmentUris.map(files.findFile)),
  };
  return { files, photos, mail };
}
