/** A failure that concerns one layer of a package. */
export class LayerError extends Error {
  readonly layerName: string;

  constructor(layerName: string, cause: unknown) {
    super(`The layer "${layerName}" failed: ${String(cause)}`);
    this.name = 'LayerError';
    this.layerName = layerName;
    this.cause = cause;
  }
}

export function unwrapLayerError(error: unknown): { error: unknown; layerName: string | null } {
  if (error instanceof LayerError) return { error: error.cause, layerName: error.layerName };
  return { error, layerName: null };
}
