import { FALLBACK_SYMBOL, type Renderer } from '@/contract/renderer';
import { buildField, buildSimpleRenderer, buildSymbol } from '@/test/builders/layerBuilders';
import {
  buildClassBreaksRenderer,
  buildUniqueValueRenderer,
} from '@/test/builders/rendererBuilders';

import { createLegend, getRepresentativeSymbol } from './legend';

const symbol = buildSymbol();

const RAMP_RENDERER = buildClassBreaksRenderer({
  classes: [{ minValue: -1e15, maxValue: 1e15, symbol, label: '' }],
  visualVariables: [
    {
      type: 'color',
      field: 'diameter',
      normalizationField: null,
      stops: [
        { value: 100, color: [255, 0, 0, 255] },
        { value: 600, color: [0, 255, 0, 255] },
      ],
    },
  ],
});

function listLabels(renderer: Renderer) {
  const fields = [buildField('diameter', { alias: 'Diameter' })];
  return createLegend({ renderer, fields }).entries.map(({ label }) => label);
}

describe('createLegend', () => {
  it('is empty for one unlabelled symbol', () => {
    const legend = createLegend({ renderer: buildSimpleRenderer(), fields: [] });

    expect(legend).toEqual({ entries: [], otherEntry: null });
  });

  it('explains the grey of features in no class', () => {
    const { otherEntry } = createLegend({ renderer: buildUniqueValueRenderer(), fields: [] });

    expect(otherEntry).toEqual({ symbol: FALLBACK_SYMBOL, label: { type: 'other' } });
  });

  it('merges classes that have the same label and symbol', () => {
    const classes = ['DI', 'CI'].map((value) => ({ values: [[value]], symbol, label: 'Iron' }));

    expect(listLabels(buildUniqueValueRenderer({ classes }))).toHaveLength(1);
  });

  it('names an unlabelled class by its value', () => {
    const renderer = buildUniqueValueRenderer({
      classes: [{ values: [['PVC']], symbol, label: '' }],
    });

    expect(listLabels(renderer)).toEqual([{ type: 'text', text: 'PVC' }]);
  });

  it('replaces the label <Null>', () => {
    const classes = [{ values: [[null]], symbol, label: '<Null>' }];

    expect(listLabels(buildUniqueValueRenderer({ classes }))).toEqual([{ type: 'noValue' }]);
  });

  it('lists the stops of a ramp instead of its one class', () => {
    expect(listLabels(RAMP_RENDERER)).toEqual([
      { type: 'stop', fieldLabel: 'Diameter', value: 100 },
      { type: 'stop', fieldLabel: 'Diameter', value: 600 },
    ]);
  });
});

describe('getRepresentativeSymbol', () => {
  it('takes its colour from the ramp when there is one', () => {
    expect(getRepresentativeSymbol(RAMP_RENDERER).color).toEqual([0, 255, 0, 255]);
  });
});
