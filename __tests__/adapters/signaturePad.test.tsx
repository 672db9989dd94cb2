import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';

import { createSignaturePad } from '../../src/adapters/signaturePad';

/** `answerRead` receives the canvas's props, and answers as the WebView would. */
function renderPad(answerRead = () => {}) {
  const ref = createRef();
  const canvas = { clearSignature: jest.fn(), props: null };
  const SignaturePad = createSignaturePad(function SignatureCanvas(props) {
    canvas.props = props;
    useImperativeHandle(props.ref, () => ({
      readSignature: () => answerRead(props),
      clearSignature: canvas.clearSignature,
    }));
    return null;
  });
  const createElement = inkColor => (
    <SignaturePad
      ref={ref}
      accessibilityLabel="Signature"
      inkColor={inkColor}
    />
  );
  render(createElement('#000000'));
  return {
    ref,
    canvas,
    setInkColor: inkColor => screen.rerender(createElement(inkColor)),
  };
}

afterEach(() => jest.useRealTimers());

it('returns the PNG without its data URI prefix', async () => {
  const { ref } = renderPad(props => props.onOK('data:image/png;base64,iVBO'));

  expect(await ref.current.readSignature()).toBe('iVBO');
});

it('returns null for an empty pad', async () => {
  const { ref } = renderPad(props => props.onEmpty());

  expect(await ref.current.readSignature()).toBeNull();
});

it('resolves overlapping reads', async () => {
  const { ref, canvas } = renderPad();
  const reads = [ref.current.readSignature(), ref.current.readSignature()];

  canvas.props.onOK('data:image/png;base64,iVBO');

  expect(await Promise.all(reads)).toEqual(['iVBO', 'iVBO']);
});

it('rejects a read that the WebView never answers', async () => {
  jest.useFakeTimers();
  const result = renderPad().ref.current.readSignature();

  jest.advanceTimersByTime(5_000);

  await expect(result).rejects.toThrow('readSignature timed out');
});

it('clears the canvas', () => {
  const { ref, canvas } = renderPad();

  ref.current.clearSignature();

  expect(canvas.clearSignature).toHaveBeenCalledTimes(1);
});

it('keeps penColor constant, because a change erases the strokes', () => {
  const { canvas, setInkColor } = renderPad();

  setInkColor('#FFFFFF');

  expect(canvas.props.penColor).toBe('#000000');
});

it('keeps the canvas height when its parent shrinks', () => {
  const { canvas } = renderPad();

  for (const height of [240, 90]) {
    fireEvent(screen.getByLabelText('Signature'), 'layout', {
      nativeEvent: { layout: { height } },
    });
  }

  expect(canvas.props.style).toEqual({ minHeight: 240 });
});
