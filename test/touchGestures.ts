import { fireEvent } from '@testing-library/react-native';

import { performAction } from './renderApp';

type View = Parameters<typeof fireEvent>[0];
/** `[x, y]` from the view's top-left corner. */
type TouchPosition = [number, number];

const VIEW_PAGE_Y = 115;
const FRAME_DURATION_MS = 16;

let timeMs = 0;

export function layOutView(view: View, width: number, height: number) {
  const layout = { x: 0, y: 0, width, height };
  return performAction(() =>
    fireEvent(view, 'layout', { nativeEvent: { layout } }),
  );
}

/** Puts one finger down at each of `positions`, and calls the view's responder handlers. */
export async function startGesture(view: View, ...positions: TouchPosition[]) {
  let currentPositions = positions;

  function emitEvent(handlerName: string, nextPositions = currentPositions) {
    const event = buildResponderEvent(currentPositions, nextPositions);
    currentPositions = nextPositions;
    return performAction(() => view.props[handlerName]?.(event));
  }

  await emitEvent('onResponderGrant');
  await emitEvent('onResponderStart');
  return {
    moveFingers: (...nextPositions: TouchPosition[]) =>
      emitEvent('onResponderMove', nextPositions),
    liftFingers: () => emitEvent('onResponderRelease'),
    cancelGesture: () => emitEvent('onResponderTerminate'),
  };
}

/** Without a `path`, this is a tap. */
export async function dragFinger(
  view: View,
  start: TouchPosition,
  ...path: TouchPosition[]
) {
  const gesture = await startGesture(view, start);
  for (const position of path) {
    await gesture.moveFingers(position);
  }
  await gesture.liftFingers();
}

function buildResponderEvent(
  previous: TouchPosition[],
  current: TouchPosition[],
) {
  timeMs += FRAME_DURATION_MS;
  // Android cannot be trusted with `locationX` and `locationY` during a move.
  const isMove = previous !== current;
  const touches = current.map(([x, y], identifier) => ({
    identifier,
    timestamp: timeMs,
    pageX: x,
    pageY: y + VIEW_PAGE_Y,
    locationX: isMove ? NaN : x,
    locationY: isMove ? NaN : y,
  }));
  const touchBank = touches.map(({ pageX, pageY }, index) => ({
    touchActive: true,
    currentTimeStamp: timeMs,
    currentPageX: pageX,
    currentPageY: pageY,
    previousPageX: previous[index]?.[0] ?? pageX,
    previousPageY: (previous[index]?.[1] ?? 0) + VIEW_PAGE_Y,
  }));
  return {
    nativeEvent: { ...touches.at(-1), touches },
    touchHistory: {
      touchBank,
      numberActiveTouches: touches.length,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeMs,
    },
  };
}
