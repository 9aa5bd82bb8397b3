import { buildLayerDefinition, WEB_MAP_ID } from '@/test/server/arcgisBuilders';
import { createInMemorySession, SERVICE_URL } from '@/test/server/inMemoryArcgis';

import { loadWebMap } from '../webMap/loadWebMap';

async function loadLayer(definition: object, mapProperties = {}) {
  const operationalLayers = [{ id: 'mains', url: `${SERVICE_URL}/0`, ...mapProperties }];
  const session = createInMemorySession({ operationalLayers }, () =>
    buildLayerDefinition(definition),
  );
  return (await loadWebMap(session, WEB_MAP_ID)).layers[0];
}

describe('fields', () => {
  const domain = { type: 'codedValue', codedValues: [{ code: 1, name: 'Cast iron' }] };
  const fields = [
    { name: 'kind', type: 'esriFieldTypeSmallInteger' },
    { name: 'material', alias: 'Material', type: 'esriFieldTypeInteger', domain },
    { name: 'Shape', type: 'esriFieldTypeGeometry' },
  ];

  it('have their alias, type and domain, and exclude the geometry', async () => {
    expect((await loadLayer({ fields })).fields).toEqual([
      { name: 'kind', alias: 'kind', type: 'integer', codedValues: null },
      { name: 'material', alias: 'Material', type: 'integer', codedValues: { 1: 'Cast iron' } },
    ]);
  });

  const subtype = { name: 'Trunk', domains: { MATERIAL: domain, kind: { type: 'inherited' } } };

  it.each([
    ['subtypes', { subtypeField: 'KIND', subtypes: [{ code: 7, ...subtype }] }],
    ['types', { typeIdField: 'KIND', types: [{ id: 7, ...subtype }] }],
  ])('take per-subtype domains from %s', async (_name, definition) => {
    const { subtypeField, subtypes } = await loadLayer({ fields, ...definition });

    expect({ subtypeField, subtypes }).toEqual({
      subtypeField: 'kind',
      subtypes: [
        { code: '7', name: 'Trunk', codedValuesByField: { material: { 1: 'Cast iron' } } },
      ],
    });
  });
});

describe('popup', () => {
  it.each([
    ['Main {MATERIAL}', 'Main {material}'],
    ['Main {expression/expr0}', null],
  ])('turns the title %s into %s', async (title, expectedTemplate) => {
    expect((await loadLayer({}, { popupInfo: { title } })).popup?.titleTemplate).toBe(
      expectedTemplate,
    );
  });

  it('lists the visible fields with their labels and formats', async () => {
    const format = { places: 1, digitSeparator: true, dateFormat: 'shortDate' };
    const fieldInfos = [
      { fieldName: 'OBJECTID', visible: false },
      { fieldName: 'deleted', visible: true },
      { fieldName: 'MATERIAL', label: 'Pipe material', visible: true, format },
    ];

    expect((await loadLayer({}, { popupInfo: { fieldInfos } })).popup?.fields).toEqual([
      {
        name: 'material',
        label: 'Pipe material',
        decimalPlaces: 1,
        hasDigitSeparator: true,
        isTimeVisible: false,
      },
    ]);
  });

  it('takes the field order from popupElements', async () => {
    const fieldInfos = ['OBJECTID', 'material'].map((fieldName) => ({ fieldName, visible: true }));
    const popupElements = [{ type: 'fields', fieldInfos: fieldInfos.toReversed() }];

    const { popup } = await loadLayer({}, { popupInfo: { fieldInfos, popupElements } });

    expect(popup?.fields.map(({ name }) => name)).toEqual(['material', 'OBJECTID']);
  });
});

describe('elevation', () => {
  const heightModelInfo = { heightModel: 'gravity_related_height', heightUnit: 'us-foot' };
  const relativeMode = { mode: 'relativeToGround' };
  const wkt = 'PROJCS["a",GEOGCS["b",UNIT["Degree",0.017]],UNIT["Foot",0.3048]]';

  it.each([
    ['nothing', {}, { zMode: null, zUnit: 'm', depthOffsetM: null }],
    ['a vertical system', { heightModelInfo }, { zMode: 'elevation', zUnit: 'usFt' }],
    [
      'a horizontal system in feet',
      { sourceSpatialReference: { wkt } },
      { zMode: null, zUnit: 'ft' },
    ],
    ['the id of a system in feet', { sourceSpatialReference: { wkid: 2229 } }, { zUnit: 'usFt' }],
    ['the id of a system in metres', { sourceSpatialReference: { wkid: 26911 } }, { zUnit: 'm' }],
    ['absolute heights', { elevationInfo: { mode: 'absoluteHeight' } }, { zMode: 'elevation' }],
    ['relative heights', { heightModelInfo, elevationInfo: relativeMode }, { zMode: 'relative' }],
    [
      'an offset below ground',
      { elevationInfo: { ...relativeMode, offset: -10, unit: 'feet' } },
      { depthOffsetM: 3.048 },
    ],
    [
      'an offset above ground',
      { elevationInfo: { ...relativeMode, offset: 2 } },
      { depthOffsetM: null },
    ],
    [
      'an expression in place of z',
      {
        heightModelInfo,
        elevationInfo: { ...relativeMode, featureExpressionInfo: { expression: '0' } },
      },
      { zMode: 'elevation' },
    ],
    [
      'ellipsoidal heights',
      { heightModelInfo: { heightModel: 'ellipsoidal' } },
      { hasZ: false, zMode: null },
    ],
  ])('is read from a layer that declares %s', async (_name, definition, expected) => {
    expect(await loadLayer({ hasZ: true, ...definition })).toMatchObject(expected);
  });
});
