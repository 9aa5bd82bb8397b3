import type { GeometryType } from '@/contract/layers';
import type { MapSymbol } from '@/contract/renderer';
import type { LayerInput } from '@/dev/portal/content/inferLayer';
import { buildField, buildSimpleRenderer, buildSymbol } from '@/test/builders/layerBuilders';
import { buildUniqueValueRenderer } from '@/test/builders/rendererBuilders';
import { openMap, signIn } from '@/test/support/previewActions';

import type { Scenario } from '../scenario';

function buildClassifiedLayer(
  name: string,
  geometryType: GeometryType,
  symbolsByLabel: Record<string, Partial<MapSymbol>>,
): LayerInput {
  const classes = Object.entries(symbolsByLabel).map(([label, symbol]) => ({
    values: [[label]],
    label,
    symbol: buildSymbol({ sizePx: geometryType === 'point' ? 14 : 3, ...symbol }),
  }));
  const renderer = buildUniqueValueRenderer({ classes });
  return { name, geometryType, renderer, fields: [buildField('material')], features: [] };
}

const RAMP_LAYER: LayerInput = {
  name: 'Pipe age',
  fields: [buildField('age', { alias: 'Years', type: 'integer' })],
  features: [],
  renderer: {
    ...buildSimpleRenderer(),
    visualVariables: [
      {
        type: 'color',
        field: 'age',
        normalizationField: null,
        stops: [
          { value: 0, color: [255, 255, 255, 255] },
          { value: 40, color: [253, 141, 60, 255] },
          { value: 80, color: [177, 0, 38, 255] },
        ],
      },
    ],
  },
};

const ZONE_SYMBOLS = Array.from({ length: 200 }, (_, index) => [
  `Zone ${index + 1}`,
  { color: [(index * 70) % 256, (index * 40 + 120) % 256, 200, 160] },
]);

const LAYERS: LayerInput[] = [
  {
    name: 'Leak density',
    features: [],
    renderer: { ...buildSimpleRenderer(), isSimplified: true },
  },
  buildClassifiedLayer('Pressure zones', 'polygon', Object.fromEntries(ZONE_SYMBOLS)),
  RAMP_LAYER,
  buildClassifiedLayer('Fittings', 'point', {
    Cap: { shape: 'circle' },
    Meter: { shape: 'square' },
    Reducer: { shape: 'triangle' },
    Bend: { shape: 'diamond' },
    Cross: { shape: 'cross' },
    Removed: { shape: 'x' },
  }),
  buildClassifiedLayer('Pipe status', 'polyline', {
    'In service': {},
    Abandoned: { dashStyle: 'dash' },
    Proposed: { dashStyle: 'dot' },
    Private: { dashStyle: 'dashDot' },
    Relined: { dashStyle: 'dashDotDot' },
    'Under construction by a developer and not yet adopted': { dashStyle: 'longDash' },
  }),
];

export const scenarios: Scenario[] = [
  {
    name: 'legends',
    async run({ page, portal, captureState }) {
      portal.publishWebMap({ title: 'Water network', layers: LAYERS });
      await signIn(page);
      await openMap(page, 'Water network');
      await captureState('lines-and-markers');
      await captureState('ramp-and-simplified', () =>
        page.getByText('Simplified symbol').evaluate((note) => note.scrollIntoView(false)),
      );
    },
  },
];
