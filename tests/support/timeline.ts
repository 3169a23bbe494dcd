import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

const HOUR_SIZE = 56;
const WHOLE_DAY_LAYOUT = { width: 24 * HOUR_SIZE, height: 24 * HOUR_SIZE };

/** Without a layout pass, the timeline derives its cross size from the 390 by 844 window. */
const CROSS_AXES = { vertical: { start: 44, size: 342 }, horizontal: { start: 24, size: 398 } };

export function getBlock(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, \\d`) });
}

export function getBlockStyle(title) {
  return StyleSheet.flatten(getBlock(title).props.style);
}

/** Drives the timeline's gestures in hours and day indexes, in a viewport that shows all 24 hours. */
export function createTimelineDriver({ orientation = 'vertical', dayCount = 1 } = {}) {
  const isVertical = orientation === 'vertical';
  const crossAxis = CROSS_AXES[orientation];
  fireEvent(screen.getByTestId('timeline-viewport'), 'layout', { nativeEvent: { layout: WHOLE_DAY_LAYOUT } });
  fireEvent.scroll(screen.getByTestId('timeline-scroll'), { nativeEvent: { contentOffset: { x: 0, y: 0 } } });

  function getPoint({ hour, dayIndex = 0 }) {
    const time = hour * HOUR_SIZE;
    const cross = crossAxis.start + ((dayIndex + 0.5) * crossAxis.size) / dayCount;
    return isVertical ? { x: cross, y: time } : { x: time, y: cross };
  }

  async function runStep(step) {
    act(step);
    await advanceTime();
  }

  async function startPan(testId, slot) {
    const gesture = createGestureController(testId);
    const start = getPoint(slot);
    await runStep(() => {
      gesture.begin(start);
      gesture.activate({ ...start, translationX: 0, translationY: 0 });
    });
    return {
      moveTo: (targetSlot) => {
        const { x, y } = getPoint(targetSlot);
        return runStep(() => gesture.update({ x, y, translationX: x - start.x, translationY: y - start.y }));
      },
      release: () => runStep(() => gesture.end()),
      cancel: () => runStep(() => gesture.cancel()),
    };
  }

  async function startPinch(scale) {
    const gesture = createGestureController('timeline-pinch');
    const fingers = { focalX: 100, focalY: 100, numberOfPointers: 2 };
    await runStep(() => {
      gesture.begin();
      gesture.activate({ ...fingers, scale: 1 });
      gesture.update({ ...fingers, scale });
    });
    return { release: () => runStep(() => gesture.end()), cancel: () => runStep(() => gesture.cancel()) };
  }

  async function drag(from, to, testId = 'timeline-hold') {
    const finger = await startPan(testId, from);
    await finger.moveTo(to);
    await finger.release();
  }

  function tap(slot) {
    const gesture = createGestureController('timeline-tap');
    return runStep(() => {
      gesture.begin(getPoint(slot));
      gesture.activate(getPoint(slot));
      gesture.end(getPoint(slot));
    });
  }

  return { hold: (slot) => startPan('timeline-hold', slot), drag, tap, startPinch };
}

export async function swipePage(translationX) {
  const gesture = createGestureController('page-swipe');
  act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({ translationX });
    gesture.end({ translationX, velocityX: 0 });
  });
  await advanceTime(300);
}
