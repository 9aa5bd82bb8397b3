import { screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { openAr, openDemoMap, pressButton } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';
import type { TestDevice } from '../support/startTestDevice';
import { openTool } from '../support/toolActions';

const FRAME_COUNT = 60;
const TURN_PER_FRAME_DEG = 0.1;

async function openProfiledAr() {
  const onCommit = jest.fn();
  const { device } = await renderApp(await createTestDevice(), {
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        {children}
      </Profiler>
    ),
  });
  await openDemoMap();
  await openAr();
  await screen.findAllByTestId('asset-label', { includeHiddenElements: true });
  return { device, onCommit };
}

/** Sends one motion sample for each frame, and waits until that frame is drawn. */
async function turnPhone({ services: { gl, motion } }: TestDevice) {
  for (let frameIndex = 1; frameIndex <= FRAME_COUNT; frameIndex++) {
    const previousCount = gl.presentedFrameCount;
    motion.setAttitude({ headingDeg: frameIndex * TURN_PER_FRAME_DEG });
    await waitFor(() => expect(gl.presentedFrameCount).toBeGreaterThan(previousCount));
  }
}

it('draws a turning phone without a React commit for each frame', async () => {
  const { device, onCommit } = await openProfiledAr();
  expect(onCommit).toHaveBeenCalled();
  onCommit.mockClear();

  await turnPhone(device);

  // A label that enters or leaves the view takes one commit.
  expect(onCommit.mock.calls.length).toBeLessThan(FRAME_COUNT / 4);
});

it('does not render the rows of the Nearby list while the phone only turns', async () => {
  const { device } = await openProfiledAr();
  await pressButton('Nearby');
  const [row] = await screen.findAllByRole('button', { name: /Water mains/ });
  const initialProps = row.props;

  await turnPhone(device);

  expect(Object.is(row.props, initialProps)).toBe(true);
});

it('does not render a held cross-section while the phone turns', async () => {
  const { device } = await openProfiledAr();
  await openTool('Cross-section');
  await pressButton('Hold');
  const profile = await screen.findByRole('img', { name: /cross/i });
  const initialProps = profile.props;

  await turnPhone(device);

  expect(Object.is(profile.props, initialProps)).toBe(true);
});
