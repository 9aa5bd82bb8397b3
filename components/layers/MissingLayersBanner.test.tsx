import { render, screen } from '@testing-library/react-native';

import { MissingLayersBanner } from './MissingLayersBanner';

const LAYER_NAMES = ['Gas', 'Power', 'Fibre', 'Water', 'Sewer'];

it('names every missing layer by default', () => {
  render(<MissingLayersBanner layerNames={LAYER_NAMES} />);

  expect(
    screen.getByText('Missing or incomplete: Gas, Power, Fibre, Water, Sewer'),
  ).toBeOnTheScreen();
});

it('counts the layers after the third in a summary', () => {
  render(<MissingLayersBanner layerNames={LAYER_NAMES} isSummary />);

  expect(screen.getByText('Missing or incomplete: Gas, Power, Fibre, 2 more')).toBeOnTheScreen();
});
