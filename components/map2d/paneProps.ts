import type { Place } from '@/contract/places';
import type { LayerFeature } from '@/domain/layers/layerData';
import type { MapContent } from '@/hooks/useMapContent';
import type { SceneAnnotation } from '@/scene/annotations';

export interface PaneProps {
  content: MapContent;
  selection: LayerFeature | null;
  annotations: SceneAnnotation[];
  /** The chosen search result. */
  place?: Place | null;
  onPick?(hits: LayerFeature[]): void;
}
