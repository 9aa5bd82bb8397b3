import { screen } from '@testing-library/react-native';

import { buildLayerData, buildMapLayer } from '@/test/builders/layerBuilders';
import { renderInScope } from '@/test/support/renderInScope';

import { CompletenessBadge } from './CompletenessBadge';
import { LayersSheet } from './LayersSheet';

const fetchedAt = new Date(Date.now() - 3 * 3_600_000).toISOString();

function renderLayers(layers) {
  return renderInScope(
    <>
      <CompletenessBadge isNamed={false} layers={layers} onPress={jest.fn()} />
      <LayersSheet layers={layers} onRetryLayer={jest.fn()} onClose={jest.fn()} />
    </>,
  );
}

it.each([
  ['Complete', '1 of 1', { status: 'complete', fetchedAt }],
  ['Saved copy', '1 of 1', { status: 'cached', fetchedAt, hasRefreshFailed: false }],
  ['Partial', '0 of 1', { status: 'partial', fetchedAt, cause: 'missingGeometry' }],
  ['Failed', '0 of 1', { status: 'failed', fetchedAt: null }],
  ['Not downloaded', '0 of 1', { status: 'notDownloaded' }],
  ['Hidden', '0 of 1', { status: 'hidden' }],
  ['No access', '0 of 1', { status: 'noAccess' }],
  ['Cannot be drawn', '0 of 1', { status: 'unsupported' }],
])('counts a layer marked %s as %s', async (expectedLabel, expectedCount, state) => {
  await renderLayers([buildLayerData({ state })]);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText(expectedCount)).toBeOnTheScreen();
});

it('shows no count while a layer is loading', async () => {
  await renderLayers([buildLayerData({ state: { status: 'loading', fetchedAt: null } })]);

  expect(screen.getByRole('button', { name: '0 of 1 layers complete' })).toHaveTextContent(
    /Loading$/,
  );
});

it('gives the age of stored data', async () => {
  await renderLayers([
    buildLayerData({ state: { status: 'cached', fetchedAt, hasRefreshFailed: false } }),
  ]);

  expect(screen.getByText('Fetched 3 h ago')).toBeOnTheScreen();
});

it('gives the reason why a layer cannot be drawn', async () => {
  const layer = buildMapLayer({ status: 'unsupported', statusReason: 'imagery' });

  await renderLayers([buildLayerData({ layer, state: { status: 'unsupported' } })]);

  expect(screen.getByText('It holds imagery, not individual assets.')).toBeOnTheScreen();
});
