import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { Keyboard, Modal } from 'react-native';

import { ConfirmSheet } from '../../src/shared/components/ConfirmSheet';
import { OptionSheet } from '../../src/shared/components/OptionSheet';
import { Sheet } from '../../src/shared/components/Sheet';
import { TextField } from '../../src/shared/components/TextField';
import { useSheet } from '../../src/shared/hooks/useSheet';
import { renderComponent } from '../../test/renderComponent';

jest.useFakeTimers();

function emitModalEvent(eventName: string) {
  fireEvent(screen.UNSAFE_getAllByType(Modal)[0]!, eventName);
}

function finishAnimations() {
  act(() => jest.advanceTimersByTime(1_000));
}

describe('ConfirmSheet', () => {
  function renderConfirmSheet() {
    const callbacks = { onClose: jest.fn(), onConfirm: jest.fn() };
    renderComponent(
      <ConfirmSheet
        visible
        title="Delete Van A?"
        confirmLabel="Delete"
        {...callbacks}
      />,
    );
    return callbacks;
  }

  function pressDelete() {
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  }

  it('withholds the result until the native dismissal', () => {
    const { onConfirm } = renderConfirmSheet();
    emitModalEvent('show');

    pressDelete();
    finishAnimations();

    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('confirms once after a double tap and the native dismissal', () => {
    const { onConfirm } = renderConfirmSheet();
    emitModalEvent('show');

    pressDelete();
    pressDelete();
    finishAnimations();
    emitModalEvent('dismiss');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('closes without confirming on Android Back', () => {
    const { onClose, onConfirm } = renderConfirmSheet();

    emitModalEvent('requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('an autofocused field in a sheet', () => {
  function renderField() {
    const inputRef = createRef();
    renderComponent(
      <Sheet visible title="Signer" onClose={jest.fn()}>
        <TextField ref={inputRef} autoFocus label="Name" />
      </Sheet>,
    );
    emitModalEvent('show');
    return jest.spyOn(inputRef.current, 'focus').mockClear();
  }

  it('requests no focus while the sheet enters', () => {
    const focusSpy = renderField();

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
    expect(focusSpy).not.toHaveBeenCalled();
  });

  it('takes the focus after the sheet has entered', () => {
    const focusSpy = renderField();

    finishAnimations();

    expect(focusSpy).toHaveBeenCalledTimes(1);
  });
});

it('keeps the content of a sheet during its exit animation', () => {
  renderComponent(<Sheet visible title="Van A" onClose={jest.fn()} />);
  emitModalEvent('show');

  screen.rerender(<Sheet visible={false} title="" onClose={jest.fn()} />);

  expect(screen.getByText('Van A')).toBeOnTheScreen();
});

describe('OptionSheet', () => {
  function renderOptionSheet() {
    const onSelect = jest.fn();
    renderComponent(
      <OptionSheet
        visible
        title="Renter"
        options={[
          { value: 'renter-1', label: 'Lucía Ortega' },
          { value: 'renter-2', label: 'Tom Hale' },
        ]}
        onClose={jest.fn()}
        onSelect={onSelect}
      />,
    );
    return onSelect;
  }

  it('reports the pressed option', () => {
    const onSelect = renderOptionSheet();

    fireEvent.press(screen.getByRole('radio', { name: 'Tom Hale' }));

    expect(onSelect).toHaveBeenCalledWith('renter-2');
  });
});

it('closes the keyboard when a sheet opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { result } = renderHook(useSheet);

  act(result.current.openSheet);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
