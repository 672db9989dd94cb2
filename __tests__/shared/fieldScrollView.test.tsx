import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { FieldScrollView } from '../../src/shared/components/FieldScrollView';
import { TextField } from '../../src/shared/components/TextField';
import { renderComponent } from '../../test/renderComponent';

/** The field spans 400 to 500 points of the content. Returns the mock of `scrollTo`. */
function renderFocusedField() {
  renderComponent(
    <FieldScrollView>
      <TextField multiline label="Notes" />
    </FieldScrollView>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.getNativeScrollRef = () => scrollView;
  scrollView.scrollTo = jest.fn();
  for (const { instance } of screen.UNSAFE_getAllByType(View)) {
    instance.measureLayout = (_container, onSuccess) =>
      onSuccess(0, 400, 390, 100);
  }
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  return scrollView.scrollTo;
}

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

it('scrolls to the focused field and its hint when the keyboard covers them', () => {
  const scrollTo = renderFocusedField();

  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 236 });
});

it('does not scroll to a field that is visible', () => {
  const scrollTo = renderFocusedField();

  resizeViewport(600);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to a field that lost the focus', () => {
  const scrollTo = renderFocusedField();
  fireEvent(screen.getByLabelText('Notes'), 'blur');

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
