import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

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

/** The keyboard leaves 300 px of the form, in which a field 50 px high has the focus. */
function openKeyboard(fieldTopPx: number) {
  const input: Pick<FocusedInput, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldTopPx, 300, 50),
  };
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as FocusedInput);
  render(<Form />);
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
}

afterEach(() => jest.clearAllMocks());

it('scrolls a covered field above the keyboard, with room for its error', () => {
  openKeyboard(500);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 314 });
});

it('leaves a visible field where it is', () => {
  openKeyboard(100);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
