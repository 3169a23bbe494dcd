/**
 * On a phone, an active gesture stops the timeline's scroll view. A browser instead cancels the gesture as soon
 * as it scrolls, so this lets it scroll only for one finger that moves along the time axis and drags nothing.
 */
export function arbitrateTimelineTouches(): void {
  let start = { x: 0, y: 0 };

  document.addEventListener('touchstart', ({ touches: [touch], target }) => {
    if (touch) start = { x: touch.clientX, y: touch.clientY };
    // A tap on the preview opens a screen, on which the browser's click would then land.
    if ((target as Element).closest('[data-testid="drag-preview"]')) {
      target?.addEventListener('touchend', (event) => event.preventDefault(), { once: true });
    }
  });

  function preventCompetingScroll(event: TouchEvent): void {
    const scrollView = (event.target as Element).closest('[data-testid="timeline-scroll"]');
    const [touch, secondTouch] = event.touches;
    if (!scrollView || !touch || !event.cancelable) return;

    const isVerticalMove = Math.abs(touch.clientY - start.y) > Math.abs(touch.clientX - start.x);
    const isVerticalScroll = getComputedStyle(scrollView).overflowY !== 'hidden';
    const hasPreview = scrollView.querySelector('[data-testid="drag-preview"]') !== null;
    if (secondTouch || hasPreview || isVerticalMove !== isVerticalScroll) event.preventDefault();
  }

  document.addEventListener('touchmove', preventCompetingScroll, { passive: false, capture: true });
}
