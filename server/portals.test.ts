import { parseServerConfig } from './config';
import { resolvePortal } from './portals';

const ARCGIS_ENTERPRISE_PORTALS =
  'https://gis.city.test/portal=one,http://lab.test:8083/portal=two';
const config = parseServerConfig({ ARCGIS_CLIENT_ID: 'online', ARCGIS_ENTERPRISE_PORTALS });

describe('resolvePortal', () => {
  it.each([
    'yourcity.maps.arcgis.com',
    '  YourCity.Maps.ArcGIS.com ',
    'your city. maps.arcgis.com',
    'yourcity.maps.arcgis.com%20',
    'HTTPS://yourcity.maps.arcgis.com/',
    'https://yourcity.maps.arcgis.com/home/index.html',
    'yourcity.maps.arcgis.com/apps/mapviewer/index.html?webmap=1&from=https://a.test#top',
    'https://yourcity.maps.arcgis.com/sharing/rest',
  ])('reads "%s" as the same organisation', (typedUrl) => {
    expect(resolvePortal(config, typedUrl).url).toBe('https://yourcity.maps.arcgis.com');
  });

  it.each([
    'gis.city.test',
    'GIS.city.test/Portal/',
    'https://gis.city.test:443/portal/home/item.html?id=1',
  ])('reads "%s" as the Enterprise portal', (typedUrl) => {
    expect(resolvePortal(config, typedUrl)).toMatchObject({
      url: 'https://gis.city.test/portal',
      clientId: 'one',
    });
  });

  it('accepts http for a portal that is configured with it', () => {
    expect(resolvePortal(config, 'http://lab.test:8083/portal').clientId).toBe('two');
  });

  it.each([
    ['http://yourcity.maps.arcgis.com', 'insecurePortal'],
    ['http://gis.city.test/portal', 'insecurePortal'],
    ['example.test', 'unknownPortal'],
    ['yourcity.maps.arcgis.com.example.test', 'unknownPortal'],
    ['https://example.test/yourcity.maps.arcgis.com', 'unknownPortal'],
    ['https://yourcity.maps.arcgis.com@example.test', 'unknownPortal'],
    ['https://yourcity.maps.arcgis.com:8443', 'unknownPortal'],
    ['https://gis.city.test/portal2', 'unknownPortal'],
    ['ftp://gis.city.test/portal', 'unknownPortal'],
    ['https://', 'unknownPortal'],
  ])('refuses "%s" as %s', (typedUrl, code) => {
    expect(() => resolvePortal(config, typedUrl)).toThrow(expect.objectContaining({ code }));
  });

  it('defaults to ArcGIS Online when it has a client id', () => {
    expect(resolvePortal(config).url).toBe('https://www.arcgis.com');
  });

  describe('without ARCGIS_CLIENT_ID', () => {
    const enterpriseConfig = parseServerConfig({ ARCGIS_ENTERPRISE_PORTALS });

    it('defaults to the first Enterprise portal', () => {
      expect(resolvePortal(enterpriseConfig).url).toBe('https://gis.city.test/portal');
    });

    it('refuses an ArcGIS Online organisation', () => {
      expect(() => resolvePortal(enterpriseConfig, 'yourcity.maps.arcgis.com')).toThrow(
        'is not a portal',
      );
    });
  });
});
