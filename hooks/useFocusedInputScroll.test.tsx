import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

type FocusedInput = ReturnType<typeof TextInput.State.currentlyFocusedInput>;

function Form() {
  const { scrollViewProps, contentRef } = useFocusedInputScroll();
  return (
    <ScrollView testID="form" {...scrollViewProps}>
      <View ref={contentRef} />
    </ScrollView>
  );
}

/** As on iOS, the form shrinks to 300 px before the keyboard is up. The field is 50 px high. */
function openKeyboard(fieldTopPx: number) {
  const input: Pick<FocusedInput, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldTopPx, 300, 50),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as FocusedInput);
  render(<Form />);
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300 } });
}

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide');
  jest.clearAllMocks();
});

it('scrolls a covered field above the keyboard, with room for its error', () => {
  openKeyboard(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 314 });
});

it('leaves a visible field where it is', () => {
  openKeyboard(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
