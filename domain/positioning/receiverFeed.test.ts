import {
  buildEpoch,
  buildGga,
  buildGst,
  buildRmc,
  encodeAscii,
} from '@/test/builders/nmeaBuilders';

import { createReceiverFeed } from './receiverFeed';

/** Each key is an arrival time in milliseconds. */
function createFeedWith(textByTimeMs: Record<number, string>) {
  const feed = createReceiverFeed(0, 0);
  for (const [timeMs, text] of Object.entries(textByTimeMs))
    feed.addChunk(encodeAscii(text), Number(timeMs));
  return feed;
}

const FIRST_EPOCH = buildEpoch({ timeMs: 0, hAccM: 0.05 });

describe('current fix', () => {
  it('lasts for just under 2 s from its arrival', () => {
    expect(createFeedWith({ 500: FIRST_EPOCH }).getCurrentFix(2499)).not.toBeNull();
  });

  it('is stale after 2 s', () => {
    expect(createFeedWith({ 500: FIRST_EPOCH }).getCurrentFix(2500)).toBeNull();
  });

  it('is not made newer by the GST of its epoch', () => {
    expect(createFeedWith({ 0: buildGga(), 900: buildGst() }).getCurrentFix(2000)).toBeNull();
  });

  it('goes stale when a frozen receiver repeats one epoch', () => {
    expect(createFeedWith({ 0: FIRST_EPOCH, 1900: FIRST_EPOCH }).getCurrentFix(2000)).toBeNull();
  });

  it('ends at once at a GGA without a position', () => {
    const feed = createFeedWith({
      0: FIRST_EPOCH,
      100: buildGga({ timeMs: 100, fixQuality: 'none' }),
    });

    expect(feed.getCurrentFix(100)).toBeNull();
  });

  it('keeps the reported accuracy between a GGA and its GST', () => {
    const feed = createFeedWith({ 0: FIRST_EPOCH, 100: buildGga({ timeMs: 100 }) });

    expect(feed.getCurrentFix(100)?.fix).toMatchObject({ hAccM: 0.05, isAccuracyEstimated: false });
  });

  it('does not give a float fix the accuracy of the fixed one before it', () => {
    const feed = createFeedWith({
      0: FIRST_EPOCH,
      100: buildGga({ timeMs: 100, fixQuality: 'rtkFloat', hdop: 1 }),
    });

    expect(feed.getCurrentFix(100)?.fix).toMatchObject({ hAccM: 0.5, isAccuracyEstimated: true });
  });

  it('returns to an estimate once GST has stopped', () => {
    const feed = createFeedWith({ 0: FIRST_EPOCH, 7000: buildGga({ timeMs: 7000 }) });

    expect(feed.getCurrentFix(7000)?.fix.isAccuracyEstimated).toBe(true);
  });

  it('stays RTK fixed between an RMC with mode D and its GGA', () => {
    const feed = createFeedWith({ 0: FIRST_EPOCH, 100: buildRmc({ timeMs: 100 }) });

    expect(feed.getCurrentFix(100)?.fix.fixQuality).toBe('rtkFixed');
  });

  it('waits for the GGA that may follow the first RMC', () => {
    expect(createFeedWith({ 0: buildRmc() }).getCurrentFix(0)).toBeNull();
  });

  it('comes from RMC when the receiver sends nothing else', () => {
    const feed = createFeedWith({ 0: buildRmc({ timeMs: 0 }), 1000: buildRmc({ timeMs: 1000 }) });

    expect(feed.getCurrentFix(1000)?.fix.fixQuality).toBe('dgps');
  });
});

describe('status', () => {
  it('is not silent just after connecting', () => {
    expect(createFeedWith({}).getStatus(1000).status).toBe('connected');
  });

  it('is silent when only binary data arrives', () => {
    expect(createFeedWith({ 1900: '\xb5\x62\x01\x07' }).getStatus(2000).status).toBe('silent');
  });

  it('has the satellite count without a fix', () => {
    const feed = createFeedWith({ 0: buildGga({ fixQuality: 'none', satellites: 2 }) });

    expect(feed.getStatus(0)).toMatchObject({ status: 'noFix', satellites: 2 });
  });
});
