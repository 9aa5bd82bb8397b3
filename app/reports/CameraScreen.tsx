export function CameraScreen(): null {
  return null;
}
