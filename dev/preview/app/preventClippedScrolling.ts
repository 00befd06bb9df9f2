// A browser scrolls even a clipped element to reveal a focused input, which shifts a whole sheet.
// On a phone only a scroll view moves.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
