const MAX_CLICK_DISTANCE = 10;

/** On a phone, a swipe or a drag cancels the press under it. A browser sends a click after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };

  document.addEventListener(
    'pointerdown',
    ({ clientX, clientY }) => (start = { x: clientX, y: clientY }),
    true,
  );

  function suppressClick(event: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    const isDrag =
      event.detail > 0 && Math.hypot(event.clientX - start.x, event.clientY - start.y) > MAX_CLICK_DISTANCE;
    if (isDrag && (event as PointerEvent).pointerType === 'mouse') event.stopPropagation();
  }

  document.addEventListener('click', suppressClick, true);
}
