import type { Attributes, AttributeValue } from '@/contract/features';
import type { Field, Layer, Popup } from '@/contract/layers';
import { buildFeature, buildField, buildLayer } from '@/test/builders/layerBuilders';

import { describeFeature } from './describeFeature';

function describeAttributes(layer: Partial<Layer>, attributes: Attributes, locale = 'en-GB') {
  return describeFeature(buildLayer(layer), buildFeature({ objectId: 7001, attributes }), locale);
}

function formatValue(field: Field, value: AttributeValue, locale?: string) {
  return describeAttributes({ fields: [field] }, { [field.name]: value }, locale).rows[0].value;
}

function buildPopupField(name: string, overrides: Partial<Popup['fields'][number]> = {}) {
  const format = { decimalPlaces: null, hasDigitSeparator: true, isTimeVisible: false };
  return { name, label: name, ...format, ...overrides };
}

describe('rows', () => {
  it('lists every field by its alias when the layer has no popup', () => {
    const fields = [buildField('MAT', { alias: 'Material' })];

    const { rows } = describeAttributes({ fields }, { MAT: 'PVC' });

    expect(rows).toEqual([{ name: 'MAT', label: 'Material', value: 'PVC' }]);
  });

  it("follows the popup's selection, order and labels", () => {
    const fields = ['a', 'b', 'c'].map((name) => buildField(name));
    const popupFields = [buildPopupField('c', { label: 'Third' }), buildPopupField('a')];

    const { rows } = describeAttributes(
      { fields, popup: { titleTemplate: null, fields: popupFields } },
      {},
    );

    expect(rows.map(({ label }) => label)).toEqual(['Third', 'a']);
  });

  it.each([null, '', '  '])('reports %j as no value', (value) => {
    expect(formatValue(buildField('note'), value)).toBeNull();
  });
});

describe('domains', () => {
  const material = buildField('material', { codedValues: { 1: 'Steel' } });
  const subtypedLayer = {
    fields: [buildField('group', { type: 'integer' }), material],
    subtypeField: 'group',
    subtypes: [
      { code: '1', name: 'Service', codedValuesByField: { material: { 1: 'Copper' } } },
      { code: '2', name: 'Main', codedValuesByField: {} },
    ],
  } satisfies Partial<Layer>;

  it("prefers the domain of the feature's subtype", () => {
    const { rows } = describeAttributes(subtypedLayer, { group: 1, material: 1 });

    expect(rows.map(({ value }) => value)).toEqual(['Service', 'Copper']);
  });

  it("inherits the field's domain when the subtype has none", () => {
    const { rows } = describeAttributes(subtypedLayer, { group: 2, material: 1 });

    expect(rows.map(({ value }) => value)).toEqual(['Main', 'Steel']);
  });

  it.each(['XX', 'constructor'])('shows the unlisted code "%s" as recorded', (code) => {
    expect(formatValue(material, code)).toBe(code);
  });
});

describe('numbers', () => {
  const length = buildField('length', { type: 'double' });

  it.each([
    ['en-GB', '12,345.5'],
    ['de-DE', '12.345,5'],
  ])('follows the locale %s', (locale, expectedText) => {
    expect(formatValue(length, 12345.5, locale)).toBe(expectedText);
  });

  it('hides the rounding error of a single-precision field', () => {
    expect(formatValue(length, Math.fround(1.2))).toBe('1.2');
  });

  it("uses the popup's decimal places", () => {
    const popup = {
      titleTemplate: null,
      fields: [buildPopupField('length', { decimalPlaces: 2 })],
    };

    const { rows } = describeAttributes({ fields: [length], popup }, { length: 0 });

    expect(rows[0].value).toBe('0.00');
  });

  it.each(['INSTALL_YEAR', 'yearBuilt', 'ASSETID', 'pipe_id', 'WorkOrderNo'])(
    'uses no digit separator in the field %s',
    (name) => {
      expect(formatValue(buildField(name, { type: 'integer' }), 1998)).toBe('1998');
    },
  );
});

describe('dates', () => {
  it.each([
    ['date', Date.UTC(1998, 5, 12), '12 Jun 1998'],
    ['date', Date.UTC(1923, 0, 1), '1 Jan 1923'],
    ['date', new Date(2024, 2, 5, 14, 37).getTime(), '5 Mar 2024, 14:37'],
    ['dateOnly', '1998-06-12', '12 Jun 1998'],
    ['timeOnly', '14:30:00', '14:30'],
    ['dateOnly', 'unknown', 'unknown'],
    ['date', 9e18, '9000000000000000000'],
  ] as const)('shows the %s value %j as "%s"', (type, value, expectedText) => {
    expect(formatValue(buildField('installed', { type }), value)).toBe(expectedText);
  });
});

describe('title', () => {
  const layer = {
    fields: [
      buildField('GlobalID', { type: 'id' }),
      buildField('FACILITYID'),
      buildField('NAME'),
      buildField('KIND', { codedValues: { G: 'Gate' } }),
    ],
    displayField: 'NAME',
    popup: { titleTemplate: '{kind} valve', fields: [] },
  };

  it.each([
    ['the popup template', { KIND: 'G', NAME: 'North', FACILITYID: 'V-1' }, 'Gate valve'],
    ['the display field without template values', { NAME: 'North', FACILITYID: 'V-1' }, 'North'],
    ['an asset id without a display value', { GlobalID: '{0A}', FACILITYID: 'V-1' }, 'V-1'],
    ['the object id without any value', {}, '7001'],
  ])('is %s', (_title, attributes, expectedTitle) => {
    expect(describeAttributes(layer, attributes).title).toBe(expectedTitle);
  });

  it('does not expand placeholders inside a value', () => {
    const { title } = describeAttributes(layer, { KIND: '{NAME} $&', NAME: 'North' });

    expect(title).toBe('{NAME} $& valve');
  });
});
