import type { ReactElement } from 'react';

import { FeatureSheet } from '@/components/feature/FeatureSheet';
import { useNearbyLayerData } from '@/hooks/useLayerData';

import { ActiveToolSheet, type ActiveToolSheetProps } from './ActiveToolSheet';
import { ToolMenuSheet } from './ToolMenuSheet';
import { createFeaturePanel, createToolPanel } from './toolPanel';
import type { FieldTools } from './useFieldTools';

/** The 2D map loads the visible extent, which may leave out the assets around the user. */
function MapToolSheet({ tools, panel }: ActiveToolSheetProps): ReactElement {
  const { layers } = useNearbyLayerData(tools.webMapId);
  return <ActiveToolSheet tools={{ ...tools, layers }} panel={panel} />;
}

/** Renders the Feature sheet, the Tools sheet or the active tool, as a screen's last child. */
export function FieldToolsHost({ tools }: { tools: FieldTools }): ReactElement | null {
  const { panel, view, showPanel, close } = tools;
  switch (panel.type) {
    case 'closed':
      return null;
    case 'menu':
      return (
        <ToolMenuSheet
          hasCrosshair={view === 'ar'}
          onSelect={(tool) => showPanel(createToolPanel(tool))}
          onClose={close}
        />
      );
    case 'feature':
      return (
        <FeatureSheet
          asset={panel.asset}
          hitIndex={panel.hitIndex}
          hitCount={panel.hits.length}
          onNextHit={() => showPanel(createFeaturePanel(panel.hits, panel.hitIndex + 1))}
          onOpenTool={(tool) => showPanel({ type: tool, asset: panel.asset })}
          onClose={close}
        />
      );
    default:
      return view === 'ar' ? (
        <ActiveToolSheet tools={tools} panel={panel} />
      ) : (
        <MapToolSheet tools={tools} panel={panel} />
      );
  }
}
