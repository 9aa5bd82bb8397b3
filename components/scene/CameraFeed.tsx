import type { ReactElement, RefObject } from 'react';

import { useAppScope } from '@/hooks/useAppScope';
import type { CameraHandle } from '@/services/camera/cameraService';

interface CameraFeedProps {
  cameraRef: RefObject<CameraHandle | null>;
  onError(): void;
}

/** The camera preview. Once it runs, its focal length sets the overlay's field of view. */
export function CameraFeed({ cameraRef, onError }: CameraFeedProps): ReactElement {
  const { services, positioning } = useAppScope();

  function measureFocalLength(): void {
    if (cameraRef.current) void positioning.measureFocalLength(cameraRef.current);
  }

  return <services.camera.Preview ref={cameraRef} onReady={measureFocalLength} onError={onError} />;
}
