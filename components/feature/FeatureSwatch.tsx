import { useMemo, type ReactElement } from 'react';

import { SymbolSwatch } from '@/components/symbology/SymbolSwatch';
import type { LayerFeature } from '@/domain/layers/layerData';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

export function FeatureSwatch({ layer, feature }: LayerFeature): ReactElement {
  const symbol = useMemo(
    () => createSymbolResolver(layer.renderer)(feature.attributes),
    [layer.renderer, feature.attributes],
  );
  return <SymbolSwatch symbol={symbol} geometryType={layer.geometryType} />;
}
