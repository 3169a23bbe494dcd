const MAX_CLICK_DISTANCE = 10;
const TIMELINE_HOLD_MS = 250;

/** On a phone, a drag or a hold cancels the press under it. A browser sends a click after either with a mouse. */
export function suppressClickAfterDrag(): void {
  let pointerDown: PointerEvent | undefined;
  document.addEventListener('pointerdown', (event) => (pointerDown = event), true);

  function suppressClick(click: MouseEvent): void {
    // A click from the keyboard has a `detail` of 0.
    if (pointerDown?.pointerType !== 'mouse' || click.detail === 0) return;
    const distance = Math.hypot(click.clientX - pointerDown.clientX, click.clientY - pointerDown.clientY);
    const isOnTimeline = (click.target as Element).closest('[data-testid="timeline-scroll"]') !== null;
    const isHold = isOnTimeline && click.timeStamp - pointerDown.timeStamp >= TIMELINE_HOLD_MS;
    if (distance > MAX_CLICK_DISTANCE || isHold) click.stopPropagation();
  }

  document.addEventListener('click', suppressClick, true);
}
