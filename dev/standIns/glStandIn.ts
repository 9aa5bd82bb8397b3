import { createExpoGl } from '@/services/gl/expoGlAdapter';
import type { GlService } from '@/services/gl/glService';

/** The real GL view. Only the snapshot differs: in a browser, expo-gl writes no file. */
export function createGlStandIn(): GlService {
  return createExpoGl(async ({ canvas }, drawFrame) => {
    if (!(canvas instanceof HTMLCanvasElement)) {
      throw new TypeError('gl.canvas must be an HTMLCanvasElement');
    }
    drawFrame();
    return canvas.toDataURL('image/png');
  });
}
