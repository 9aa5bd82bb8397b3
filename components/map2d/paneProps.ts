import type { LayerFeature } from '@/domain/layers/layerData';
import type { MapContent } from '@/hooks/useMapContent';
import type { SceneAnnotation } from '@/scene/annotations';

export interface PaneProps {
  content: MapContent;
  selection: LayerFeature | null;
  annotations: SceneAnnotation[];
  onPick?(hits: LayerFeature[]): void;
}
