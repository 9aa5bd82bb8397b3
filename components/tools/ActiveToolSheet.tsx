import type { ReactElement } from 'react';

import { useActiveNudge } from '@/hooks/useAlignment';

import { AsBuiltSheet } from './asBuilt/AsBuiltSheet';
import { BoundarySheet } from './boundary/BoundarySheet';
import { CrossSectionSheet } from './crossSection/CrossSectionSheet';
import { GuidanceSheet } from './guidance/GuidanceSheet';
import { MeasureSheet } from './measure/MeasureSheet';
import { NearbyAssetsSheet } from './nearby/NearbyAssetsSheet';
import type { ActiveToolPanel, ToolProps } from './toolPanel';
import type { FieldTools } from './useFieldTools';

export interface ActiveToolSheetProps {
  tools: FieldTools;
  panel: ActiveToolPanel;
}

export function ActiveToolSheet({ tools, panel }: ActiveToolSheetProps): ReactElement {
  const { webMapId, layers, view, showPanel, setAnnotations, close } = tools;
  const props: ToolProps = {
    layers,
    nudge: useActiveNudge(webMapId),
    isViewNudged: view === 'ar',
    onAnnotate: setAnnotations,
    onClose: close,
  };

  switch (panel.type) {
    case 'nearby':
      return (
        <NearbyAssetsSheet
          {...props}
          purpose="nearby"
          onSelect={(asset) => tools.showFeatures([asset])}
        />
      );
    case 'picker':
      return (
        <NearbyAssetsSheet
          {...props}
          key={panel.tool}
          purpose={panel.tool}
          onSelect={(asset) => showPanel({ type: panel.tool, asset })}
        />
      );
    case 'guidance':
      return <GuidanceSheet {...props} asset={panel.asset} />;
    case 'asBuilt':
      return <AsBuiltSheet {...props} asset={panel.asset} />;
    case 'boundary':
      return (
        <BoundarySheet
          {...props}
          asset={panel.asset}
          onSelect={(asset) => showPanel({ type: 'boundary', asset })}
        />
      );
    case 'crossSection':
      return <CrossSectionSheet {...props} />;
    case 'distance':
      return <MeasureSheet {...props} />;
  }
}
