import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LiveText } from './LiveText';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  jest.useFakeTimers();
  announceMessage.mockClear();
});
afterEach(() => jest.useRealTimers());

it('announces only the last of several quick changes', () => {
  render(<LiveText>Turn left</LiveText>);
  jest.advanceTimersByTime(250);

  screen.rerender(<LiveText>Straight ahead</LiveText>);
  jest.runAllTimers();

  expect(announceMessage.mock.calls).toEqual([['Straight ahead']]);
});

it('announces nothing from a screen that another one covers', () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <LiveText>Low accuracy</LiveText>
    </NavigationContext>,
  );

  jest.runAllTimers();

  expect(announceMessage).not.toHaveBeenCalled();
});
