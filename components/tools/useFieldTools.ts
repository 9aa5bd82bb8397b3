import { useMemo, useState } from 'react';

import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import { findCurrentAsset } from '@/domain/measurement/toolAssets';
import type { SceneAnnotation } from '@/scene/annotations';

import { applyTap, type ToolPanel } from './toolPanel';

interface FieldToolsOptions {
  webMapId: string;
  layers: readonly LayerData[];
  view: 'ar' | 'map';
}

export interface FieldTools extends FieldToolsOptions {
  panel: ToolPanel;
  isOpen: boolean;
  /** The asset to highlight. */
  selection: LayerFeature | null;
  annotations: SceneAnnotation[];
  /** Handles a tap on the scene. No hits close the Feature sheet. */
  showFeatures(hits: LayerFeature[]): void;
  showToolMenu(): void;
  showNearby(): void;
  showPanel(panel: ToolPanel): void;
  setAnnotations(annotations: SceneAnnotation[]): void;
  close(): void;
}

function refreshPanelAsset(panel: ToolPanel, layers: readonly LayerData[]): ToolPanel {
  if (!('asset' in panel)) return panel;
  const asset = findCurrentAsset(layers, panel.asset);
  return asset ? { ...panel, asset } : { type: 'closed' };
}

/** Holds the state of the Feature sheet and the tools, which `FieldToolsHost` renders. */
export function useFieldTools(options: FieldToolsOptions): FieldTools {
  const { layers } = options;
  const [storedPanel, setPanel] = useState<ToolPanel>({ type: 'closed' });
  const [annotations, setAnnotations] = useState<SceneAnnotation[]>([]);
  const panel = useMemo(() => refreshPanelAsset(storedPanel, layers), [storedPanel, layers]);
  const actions = useMemo(
    () => ({
      showFeatures: (hits: LayerFeature[]) => setPanel((current) => applyTap(current, hits)),
      showToolMenu: () => setPanel({ type: 'menu' }),
      showNearby: () => setPanel({ type: 'nearby' }),
      close: () => setPanel({ type: 'closed' }),
    }),
    [],
  );

  // A panel that closed because its asset disappeared must not reopen when the asset returns.
  if (panel.type !== storedPanel.type) setPanel(panel);

  return {
    ...options,
    ...actions,
    panel,
    isOpen: panel.type !== 'closed',
    selection: 'asset' in panel ? panel.asset : null,
    annotations,
    showPanel: setPanel,
    setAnnotations,
  };
}
