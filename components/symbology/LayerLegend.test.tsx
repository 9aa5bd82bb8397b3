import { render, screen, userEvent } from '@testing-library/react-native';

import type { MapSymbol, Renderer } from '@/contract/renderer';
import { AppScopeContext } from '@/hooks/useAppScope';
import { buildLayer, buildSimpleRenderer, buildSymbol } from '@/test/builders/layerBuilders';
import {
  buildClassBreaksRenderer,
  buildUniqueValueRenderer,
} from '@/test/builders/rendererBuilders';
import { createTestDevice, openTestAppScope } from '@/test/support/createTestDevice';

import { LayerLegend } from './LayerLegend';

const symbol = buildSymbol();

const LARGE_RENDERER = buildUniqueValueRenderer({
  classes: Array.from({ length: 500 }, (_, index) => ({
    values: [],
    symbol,
    label: `Zone ${index}`,
  })),
});

async function renderLegend(renderer: Renderer) {
  const appScope = await openTestAppScope(await createTestDevice());
  render(
    <AppScopeContext value={appScope}>
      <LayerLegend layer={buildLayer({ renderer })} />
    </AppScopeContext>,
  );
}

it('shows eight of 500 classes', async () => {
  await renderLegend(LARGE_RENDERER);

  expect(screen.getAllByText(/^Zone/)).toHaveLength(8);
});

it('shows the entry for other features while classes are collapsed', async () => {
  await renderLegend(LARGE_RENDERER);

  expect(screen.getByText('Other')).toBeOnTheScreen();
});

it('shows 40 more classes on request', async () => {
  await renderLegend(LARGE_RENDERER);

  await userEvent.press(screen.getByRole('button', { name: 'Show more (492 left)' }));

  expect(screen.getAllByText(/^Zone/)).toHaveLength(48);
});

it('names an unlabelled class by its range', async () => {
  const classes = [{ minValue: 0.5, maxValue: 1200, symbol, label: '' }];

  await renderLegend(buildClassBreaksRenderer({ classes }));

  expect(screen.getByText('0.5 – 1,200')).toBeOnTheScreen();
});

it('says when the symbol is simplified', async () => {
  await renderLegend({ ...buildSimpleRenderer(), isSimplified: true });

  expect(await screen.findByText(/^Simplified symbol/)).toBeOnTheScreen();
});

describe('the note on identical classes', () => {
  function renderValveLegend(closedSymbol: MapSymbol) {
    const classes = [
      { values: [], symbol, label: 'Open' },
      { values: [], symbol: closedSymbol, label: 'Closed' },
    ];
    return renderLegend(buildUniqueValueRenderer({ classes }));
  }

  it('appears when two classes share a symbol', async () => {
    await renderValveLegend(symbol);

    expect(screen.getByText(/^Some classes look the same/)).toBeOnTheScreen();
  });

  it('is absent when every class has its own symbol', async () => {
    await renderValveLegend(buildSymbol({ dashStyle: 'dot' }));

    expect(screen.queryByText(/^Some classes look the same/)).not.toBeOnTheScreen();
  });
});
