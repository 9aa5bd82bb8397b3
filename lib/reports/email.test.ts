import { ZERO_NUDGE } from '@/domain/positioning/nudge';
import type { Report } from '@/domain/reports/report';
import {
  DRAWING_JPEG_TARGET,
  MAX_ITEM_COUNTS,
  PHOTO_JPEG_TARGET,
} from '@/domain/reports/reportLimits';
import { findSendBlocker } from '@/domain/reports/sendBlocker';
import { DEMO_ACCOUNT } from '@/domain/session/account';
import {
  buildFeatureItem,
  buildMeasurementItem,
  buildPhotoItem,
  buildReport,
  TEST_ACCOUNT,
} from '@/test/builders/reportBuilders';

import { createFormatter } from '../format/formatter';
import { buildEmail } from './email';

const formatter = createFormatter('metric', 'en-GB');

function buildReportEmail(overrides: Partial<Report> = {}, account = TEST_ACCOUNT) {
  return buildEmail(buildReport(overrides), account, formatter);
}

describe('the subject', () => {
  it('gives the category, the title and the day of the visit', () => {
    expect(buildReportEmail().subject).toBe('Discrepancy: Valve 2 m off record (2027-01-08)');
  });

  it('marks a demo report', () => {
    expect(buildReportEmail({}, DEMO_ACCOUNT).subject).toMatch(/^\[Demo\] /);
  });

  it('keeps markup and emoji, on one line', () => {
    const { subject } = buildReportEmail({ title: '<b>Leak</b> 👷‍♀️\r\nBcc: {{title}}' });

    expect(subject).toBe('Discrepancy: <b>Leak</b> 👷‍♀️ Bcc: {{title}} (2027-01-08)');
  });
});

describe('the body', () => {
  it('opens with the title, the category, the date and the reporter', () => {
    expect(buildReportEmail().body.split('\n').slice(0, 5)).toEqual([
      'Valve 2 m off record',
      '',
      'Category: Discrepancy',
      'Date: 2027-01-08 10:20:00 UTC-08:00',
      'Reported by: crew',
    ]);
  });

  it('keeps the notes as they were typed', () => {
    const notes = '<script>alert(1)</script> & $t(common.back) 🚧\n\n  Second paragraph';

    expect(buildReportEmail({ notes }).body).toContain(notes);
  });

  it('lists an asset with its layer, coordinates, depth and attributes', () => {
    expect(buildReportEmail({ features: [buildFeatureItem()] }).body).toContain(
      [
        'Asset 1: WM-7',
        '    Layer: Water mains',
        '    Object ID: 7',
        '    Coordinates: 49.8880000, -119.4960000',
        '    Depth: 1.5 m to invert (recorded)',
        '    In the map record:',
        '        Material: Ductile iron',
      ].join('\n'),
    );
  });

  it('indents the further lines of an attribute', () => {
    const attributes = [{ name: 'NOTE', label: 'Note', value: 'Relined\r\nPHOTOS (9)' }];

    const { body } = buildReportEmail({ features: [buildFeatureItem({ attributes })] });

    expect(body).toContain('        Note: Relined\n            PHOTOS (9)');
  });

  it('lists a photo under the name of its attachment', () => {
    expect(buildReportEmail({ photos: [buildPhotoItem()] }).body).toContain(
      [
        'Photo 1: photo-1.jpg',
        '    Time: 2027-01-08 10:22:33 UTC-08:00',
        '    Coordinates: 49.8880000, -119.4960000',
        '    Accuracy: ±3.0 m',
        '    Position source: device',
        '    Camera heading: 12° true',
      ].join('\n'),
    );
  });

  it('says when a photo has no position', () => {
    const { body } = buildReportEmail({ photos: [buildPhotoItem({ fix: null })] });

    expect(body).toContain('Coordinates: no position was available');
  });

  it('names the layers that are missing from an overlay', () => {
    const overlay = { nudge: ZERO_NUDGE, missingLayerNames: ['Gas mains', 'Power ducts'] };

    const { body } = buildReportEmail({ photos: [buildPhotoItem({ overlay })] });

    expect(body).toContain('Missing or incomplete layers: Gas mains, Power ducts');
  });

  it('gives the time of a measurement with its UTC offset', () => {
    const { body } = buildReportEmail({ measurements: [buildMeasurementItem()] });

    expect(body).toMatch(
      /Measurement 1: As-built check\n( {4}.*\n)+ {4}Time: 2027-01-08 02:00:00 UTC-08:00/,
    );
  });
});

describe('the attachments', () => {
  it('are the drawings, the photos and the GIS file', () => {
    const { attachmentNames } = buildReportEmail({
      photos: [buildPhotoItem()],
      measurements: [
        buildMeasurementItem(),
        buildMeasurementItem({ file: { name: 'drawing-1.jpg', byteCount: 9 } }),
      ],
      isGisDataAttached: true,
    });

    expect(attachmentNames).toEqual(['drawing-1.jpg', 'photo-1.jpg', 'report-1.geojson']);
  });

  it('count at no less than their size in base64 with line breaks', () => {
    const encodedPhoto = Buffer.alloc(500_000).toString('base64').replace(/.{76}/g, '$&\r\n');

    const byteCountWithPhoto = buildReportEmail({ photos: [buildPhotoItem()] }).size
      .encodedByteCount;
    const addedByteCount = byteCountWithPhoto - buildReportEmail().size.encodedByteCount;

    expect(addedByteCount / encodedPhoto.length).toBeGreaterThanOrEqual(1);
    expect(addedByteCount / encodedPhoto.length).toBeLessThan(1.01);
  });

  it('fit one email in a report that is at every limit', () => {
    const photo = buildPhotoItem({
      file: { name: 'photo.jpg', byteCount: PHOTO_JPEG_TARGET.maxByteCount },
    });
    const measurement = buildMeasurementItem({
      file: { name: 'drawing.jpg', byteCount: DRAWING_JPEG_TARGET.maxByteCount },
    });
    const feature = buildFeatureItem({
      attributes: Array.from({ length: 40 }, (_, index) => ({
        name: `FIELD_${index}`,
        label: 'Material',
        value: 'Ductile iron',
      })),
      geometry: { type: 'LineString', coordinates: Array(500).fill([-119.49612345, 49.88812345]) },
    });
    const report = buildReport({
      notes: '漏'.repeat(5000),
      photos: Array(MAX_ITEM_COUNTS.photo).fill(photo),
      measurements: Array(MAX_ITEM_COUNTS.measurement).fill(measurement),
      features: Array(MAX_ITEM_COUNTS.feature).fill(feature),
      isGisDataAttached: true,
    });

    expect(findSendBlocker(report, buildReportEmail(report).size)).toBeNull();
  });
});
