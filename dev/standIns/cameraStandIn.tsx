import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { computeOffset } from '@/domain/geodesy/groundOffsets';
import type {
  CameraPreviewProps,
  CameraService,
  StillPhoto,
} from '@/services/camera/cameraService';

import type { SimulatorStore } from '../simulator/simulatorStore';
import { drawStreet, SIMULATED_FOCAL_LENGTH_35_MM } from '../street/drawStreet';
import { createStreetModel } from '../street/streetModel';

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A camera that films a drawn street, laid out along the simulator's starting heading. */
export function createCameraStandIn(simulator: SimulatorStore): CameraService {
  const model = createStreetModel();
  const start = simulator.getInitialState();
  const streetBearingRad = start.headingDeg * RADIANS_PER_DEGREE;

  function drawFrame(canvas: HTMLCanvasElement, widthPx: number, heightPx: number): void {
    const state = simulator.getState();
    const { eastM, northM } = computeOffset(start, state);
    canvas.width = widthPx;
    canvas.height = heightPx;
    drawStreet(canvas, model, {
      x: eastM * Math.cos(streetBearingRad) - northM * Math.sin(streetBearingRad),
      y: eastM * Math.sin(streetBearingRad) + northM * Math.cos(streetBearingRad),
      yawDeg: state.headingDeg - start.headingDeg,
      pitchDeg: state.pitchDeg,
    });
  }

  async function takePhoto(): Promise<StillPhoto> {
    const canvas = document.createElement('canvas');
    const [widthPx, heightPx] = innerWidth > innerHeight ? [2048, 1536] : [1536, 2048];
    drawFrame(canvas, widthPx, heightPx);
    const uri = canvas.toDataURL('image/jpeg');
    return { uri, widthPx, heightPx, focalLength35Mm: SIMULATED_FOCAL_LENGTH_35_MM };
  }

  function StreetPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const reportReady = useEffectEvent(onReady);
    useImperativeHandle(ref, () => ({ takePhoto }), []);

    useEffect(() => {
      const canvas = canvasRef.current;
      if (!canvas) return;
      const drawPreview = (): void =>
        drawFrame(
          canvas,
          canvas.clientWidth * devicePixelRatio,
          canvas.clientHeight * devicePixelRatio,
        );
      const resizeObserver = new ResizeObserver(drawPreview);
      resizeObserver.observe(canvas);
      const unsubscribe = simulator.subscribe(drawPreview);
      reportReady();
      return () => {
        resizeObserver.disconnect();
        unsubscribe();
      };
    }, []);

    return <canvas ref={canvasRef} data-testid="camera-preview" style={CANVAS_STYLE} />;
  }

  return { isAvailable: async () => true, Preview: StreetPreview };
}
