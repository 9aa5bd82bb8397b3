import type { ComponentType, Ref } from 'react';

export interface StillPhoto {
  /** A temporary file with the whole sensor frame, upright. */
  uri: string;
  widthPx: number;
  heightPx: number;
  /** The 35 mm equivalent focal length from the EXIF data, when present. */
  focalLength35Mm: number | null;
}

export interface CameraHandle {
  takePhoto(): Promise<StillPhoto>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  onReady(): void;
  onError(error: Error): void;
}

export interface CameraService {
  isAvailable(): Promise<boolean>;
  /** Fills its parent with the centre crop of the 4:3 rear camera. It runs while mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
