import { ZERO_NUDGE } from '@/domain/positioning/nudge';
import type { PhotoMetadata } from '@/domain/reports/report';
import { buildFix } from '@/test/builders/positioningBuilders';
import { buildPhotoMetadata } from '@/test/builders/reportBuilders';

import { createFormatter } from '../format/formatter';
import { createPhotoStamp } from './photoStamp';

const COMPLETE_OVERLAY = { nudge: ZERO_NUDGE, missingLayerNames: [] };

function buildStamp(overrides: Partial<PhotoMetadata>, isDemo = false) {
  return createPhotoStamp(
    buildPhotoMetadata(overrides),
    isDemo,
    createFormatter('metric', 'en-GB'),
  );
}

describe('createPhotoStamp', () => {
  it('gives position, accuracy, heading and time', () => {
    expect(buildStamp({})).toEqual({
      lines: [
        '49.8880000, -119.4960000 · ±3.0 m · device',
        'Heading 12° true · 2027-01-08 10:22:33 UTC-08:00',
      ],
      warnings: [],
    });
  });

  it('says when there is no fix', () => {
    expect(buildStamp({ fix: null, headingDeg: null }).lines).toEqual([
      'No position available',
      'Heading unknown · 2027-01-08 10:22:33 UTC-08:00',
    ]);
  });

  it('warns that an overlay may be misplaced at an accuracy worse than 5 m', () => {
    const { warnings } = buildStamp({ overlay: COMPLETE_OVERLAY, fix: buildFix({ hAccM: 9 }) });

    expect(warnings).toContain('Low accuracy – overlay may be misplaced');
  });

  it('marks a demo photo', () => {
    expect(buildStamp({}, true).warnings).toEqual(['DEMO – sample data']);
  });

  it('says that an overlay is not a locate', () => {
    expect(buildStamp({ overlay: COMPLETE_OVERLAY }).warnings).toEqual([
      'Records only – not a locate',
    ]);
  });

  it('names three missing layers and counts the others', () => {
    const overlay = {
      ...COMPLETE_OVERLAY,
      missingLayerNames: ['Gas', 'Power', 'Fibre', 'Sewer', 'Storm'],
    };

    expect(buildStamp({ overlay }).warnings).toContain(
      'Missing or incomplete: Gas, Power, Fibre, 2 more',
    );
  });

  it('gives an active nudge', () => {
    const overlay = { ...COMPLETE_OVERLAY, nudge: { ...ZERO_NUDGE, dEastM: 0.5 } };

    expect(buildStamp({ overlay }).warnings[1]).toMatch(/^Overlay nudged: E \+0\.5 m/);
  });
});
