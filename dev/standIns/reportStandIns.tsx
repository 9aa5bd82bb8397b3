import { captureRef } from 'react-native-view-shot';

import type { MailService } from '@/services/mail/mailService';
import { ImageLayer } from '@/services/photos/ImageLayer';
import type { PhotoService } from '@/services/photos/photoService';
import type { Services } from '@/services/services';

import type { SimulatorStore } from '../simulator/simulatorStore';
import { createFileStandIn } from './fileStandIn';
import { showMailPreview } from './MailPreview';

export { MailPreview } from './MailPreview';

export function createReportStandIns(
  simulator: SimulatorStore,
): Pick<Services, 'files' | 'photos' | 'mail'> {
  const files = createFileStandIn(simulator);
  const photos: PhotoService = {
    ImageLayer,
    // The drawn street compresses so well that one quality always fits the byte budget.
    captureJpeg: (viewRef) =>
      captureRef(viewRef, { format: 'jpg', quality: 0.8, result: 'data-uri' }),
  };
  const mail: MailService = {
    isAvailable: async () => simulator.getState().hasMailAccount,
    composeMessage: async (message) =>
      showMailPreview(message, message.attachmentUris.map(files.findFile)),
  };
  return { files, photos, mail };
}
