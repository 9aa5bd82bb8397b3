import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import type { MeasurementType } from '@/domain/measurement/measurementRecord';
import { isAssetSuitable, type AssetTool } from '@/domain/measurement/toolAssets';
import type { Nudge } from '@/domain/positioning/nudge';
import type { SceneAnnotation } from '@/scene/annotations';

export type ActiveToolPanel =
  | { type: 'picker'; tool: AssetTool }
  | { type: AssetTool; asset: LayerFeature }
  | { type: 'nearby' | 'crossSection' | 'distance' };

/** Which sheet is open. */
export type ToolPanel =
  | { type: 'closed' }
  | { type: 'menu' }
  | { type: 'feature'; asset: LayerFeature; hits: LayerFeature[]; hitIndex: number }
  | ActiveToolPanel;

export interface ToolProps {
  /** The layers around the user. */
  layers: readonly LayerData[];
  nudge: Nudge;
  /** True in AR. The 2D map draws nothing nudged. */
  isViewNudged: boolean;
  onAnnotate(annotations: SceneAnnotation[]): void;
  onClose(): void;
}

export interface AssetToolProps extends ToolProps {
  asset: LayerFeature;
}

export function createFeaturePanel(hits: LayerFeature[], hitIndex: number): ToolPanel {
  if (hits.length === 0) return { type: 'closed' };
  const wrappedIndex = hitIndex % hits.length;
  return { type: 'feature', asset: hits[wrappedIndex], hits, hitIndex: wrappedIndex };
}

export function createToolPanel(tool: MeasurementType): ToolPanel {
  return tool === 'crossSection' || tool === 'distance' ? { type: tool } : { type: 'picker', tool };
}

/** Returns the panel after a tap on the scene. A stray tap never discards a tool's work. */
export function applyTap(panel: ToolPanel, hits: LayerFeature[]): ToolPanel {
  switch (panel.type) {
    case 'closed':
    case 'menu':
    case 'nearby':
    case 'feature':
      return createFeaturePanel(hits, 0);
    case 'picker': {
      const asset = hits.find((hit) => isAssetSuitable(panel.tool, hit));
      return asset ? { type: panel.tool, asset } : panel;
    }
    default:
      return panel;
  }
}
