import { parseServerConfig } from './config';

describe('parseServerConfig', () => {
  it('names both portal variables when neither is set', () => {
    expect(() => parseServerConfig({ ARCGIS_CLIENT_ID: ' ' })).toThrow(
      /ARCGIS_CLIENT_ID.*ARCGIS_ENTERPRISE_PORTALS/,
    );
  });

  it.each([
    ['PORT', 'http'],
    ['ARCGIS_ENTERPRISE_PORTALS', 'https://gis.city.test/portal'],
    ['ARCGIS_ENTERPRISE_PORTALS', 'gis.city.test/portal=client'],
    ['ARCGIS_PRIVATE_HOSTS', '*.city.test'],
    ['ARCGIS_DATUM_TRANSFORMATIONS', 'NAD83'],
    ['CORS_ORIGINS', '*'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseServerConfig({ ARCGIS_CLIENT_ID: 'client', [name]: value })).toThrow(name);
  });

  it('normalises the URLs of Enterprise portals', () => {
    const config = parseServerConfig({
      ARCGIS_ENTERPRISE_PORTALS:
        'https://GIS.city.test/portal/ = one, https://water.test/arcgis/sharing/rest=two,',
    });

    expect(config.enterprisePortals).toEqual([
      { url: 'https://gis.city.test/portal', clientId: 'one' },
      { url: 'https://water.test/arcgis', clientId: 'two' },
    ]);
  });

  it('reads private hosts with and without a port', () => {
    const config = parseServerConfig({
      ARCGIS_CLIENT_ID: 'client',
      ARCGIS_PRIVATE_HOSTS: 'Maps.city.test, gis.city.test:443, http://old.city.test:6080',
    });

    expect(config.privateHosts).toEqual([
      { hostname: 'maps.city.test', port: null },
      { hostname: 'gis.city.test', port: 443 },
      { hostname: 'old.city.test', port: 6080 },
    ]);
  });

  it('uses the default for a blank variable', () => {
    expect(parseServerConfig({ ARCGIS_CLIENT_ID: 'client', PORT: '' }).port).toBe(3000);
  });
});
