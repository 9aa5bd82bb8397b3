import { readdirSync, readFileSync } from 'node:fs';

import type { FixQuality, PositionFix } from '@/domain/positioning/positionFix';
import { createReceiverFeed } from '@/domain/positioning/receiverFeed';

import { parseInChunks, splitIntoChunks } from '../builders/nmeaBuilders';
import { getFixturePath } from './fixturePaths';

interface ExpectedEpoch {
  timeOfDay: string;
  date?: string;
  fixQuality: FixQuality;
  lat: number;
  lon: number;
  altMslM?: number;
  satellites?: number;
  hdop?: number;
  sigmaLatM?: number;
  sigmaLonM?: number;
  sigmaAltM?: number;
}

const logNames = readdirSync(getFixturePath('gnss/nmea'))
  .filter((fileName) => fileName.endsWith('.log'))
  .map((fileName) => fileName.replace(/\.log$/, ''));

function readExpectedEpochs(logName: string): ExpectedEpoch[] {
  return readFileSync(getFixturePath('gnss/nmea', `${logName}.expected.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line): ExpectedEpoch => JSON.parse(line))
    .filter(({ fixQuality }) => fixQuality !== 'none');
}

function readLog(logName: string): Uint8Array {
  return readFileSync(getFixturePath('gnss/nmea', `${logName}.log`));
}

function removeRepeats<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => value !== values[index - 1]);
}

/** Returns the last fix of each epoch. */
function parseLog(logName: string, chunkSize: number): PositionFix[] {
  return parseInChunks(readLog(logName), chunkSize).filter(
    (fix, index, fixes) => fix.time !== fixes[index + 1]?.time,
  );
}

function buildExpectedFix(epoch: ExpectedEpoch) {
  const { sigmaLatM, sigmaLonM } = epoch;
  const reportedHAccM = sigmaLatM && sigmaLonM && Math.hypot(sigmaLatM, sigmaLonM);
  return {
    source: 'receiver',
    time: expect.stringContaining(`T${epoch.timeOfDay}Z`),
    fixQuality: epoch.fixQuality,
    lat: expect.closeTo(epoch.lat, 8),
    lon: expect.closeTo(epoch.lon, 8),
    altM: epoch.altMslM === undefined ? undefined : expect.closeTo(epoch.altMslM, 3),
    satellites: epoch.satellites,
    hdop: epoch.hdop,
    hAccM: reportedHAccM ? expect.closeTo(reportedHAccM, 3) : expect.any(Number),
    vAccM: epoch.sigmaAltM ? expect.closeTo(epoch.sigmaAltM, 3) : undefined,
    isAccuracyEstimated: !reportedHAccM,
  };
}

it('finds the 21 logs', () => {
  expect(logNames).toHaveLength(21);
});

describe.each(logNames)('%s', (logName) => {
  it.each([1, 20, 244, Infinity])('gives every fix and no other at chunk size %d', (chunkSize) => {
    expect(parseLog(logName, chunkSize)).toEqual(readExpectedEpochs(logName).map(buildExpectedFix));
  });

  it('shows no change of fix quality that the receiver did not make', () => {
    const feed = createReceiverFeed(0, 0);
    const expectedQualities = readExpectedEpochs(logName).map(({ fixQuality }) => fixQuality);

    const shownQualities = splitIntoChunks(readLog(logName), 20).flatMap((bytes) => {
      feed.addChunk(bytes, 0);
      return feed.getCurrentFix(0)?.fix.fixQuality ?? [];
    });

    expect(removeRepeats(shownQualities)).toEqual(removeRepeats(expectedQualities));
  });

  // The epoch that brings the first date may have started without one, and keeps its time.
  it('dates every fix after the first dated epoch', () => {
    const expectedDates = readExpectedEpochs(logName).map(({ date }) => date);
    const startIndex = expectedDates.findIndex(Boolean) + 1 || expectedDates.length;

    const dates = parseLog(logName, Infinity).map(({ time }) => time.slice(0, 10));

    expect(dates.slice(startIndex)).toEqual(expectedDates.slice(startIndex));
  });
});
