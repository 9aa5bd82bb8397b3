import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

it('keeps its style object when only the words change', () => {
  render(<Text>4.1 m</Text>);
  const { style } = screen.getByText('4.1 m').props;

  screen.rerender(<Text>4.2 m</Text>);

  expect(screen.getByText('4.2 m').props.style).toBe(style);
});

it("overrides the variant's line height when the font shrinks to fit", () => {
  render(<Text adjustsFontSizeToFit>Receivers</Text>);

  const style = StyleSheet.flatten(screen.getByText('Receivers').props.style);

  expect(style).toHaveProperty('lineHeight', undefined);
});

it('keeps a number on one line with its unit', () => {
  render(<Text>1.5 m deep</Text>);

  expect(screen.getByText('1.5 m deep').props.children).toBe('1.5\u00A0m deep');
});
