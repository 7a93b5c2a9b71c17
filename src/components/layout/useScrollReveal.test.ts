import {renderHook} from '@testing-library/react-native';
import type {LayoutChangeEvent, ScrollView, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {useScrollReveal} from './useScrollReveal';

/** Reveals a field from y = 500 to 590 in a viewport of height 700, and returns the `scrollTo` mock. */
function revealField(keyboardHeight: number): jest.Mock {
  jest.mocked(KeyboardController.state).mockReturnValueOnce({
    ...KeyboardController.state(),
    height: keyboardHeight,
  });
  const scrollTo = jest.fn();
  const {result} = renderHook(() =>
    useScrollReveal({current: {scrollTo} as unknown as ScrollView}),
  );
  const {contentRef, scrollProps, revealView} = result.current;
  contentRef.current = {} as View;
  scrollProps.onLayout?.({
    nativeEvent: {layout: {height: 700}},
  } as LayoutChangeEvent);

  revealView({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500, 358, 90),
  } as View);
  return scrollTo;
}

test('does not scroll to a field that is visible', () => {
  expect(revealField(0)).not.toHaveBeenCalled();
});

test('scrolls to a field that the keyboard covers', () => {
  expect(revealField(336)).toHaveBeenCalledWith(
    expect.objectContaining({y: 484}),
  );
});
