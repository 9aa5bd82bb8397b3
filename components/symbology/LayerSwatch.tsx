import type { ReactElement } from 'react';

import type { Layer } from '@/contract/layers';
import { getRepresentativeSymbol } from '@/domain/symbology/legend';

import { SymbolSwatch } from './SymbolSwatch';

interface LayerSwatchProps {
  layer: Pick<Layer, 'renderer' | 'geometryType'>;
}

export function LayerSwatch({ layer }: LayerSwatchProps): ReactElement {
  const symbol = getRepresentativeSymbol(layer.renderer);
  return <SymbolSwatch symbol={symbol} geometryType={layer.geometryType} />;
}
