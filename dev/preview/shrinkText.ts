const SHRINKABLE_TEXT = '[data-testid="shrink-to-fit"]';

function shrinkOverflowingText(): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>(SHRINKABLE_TEXT),
  ].filter(element => element.clientWidth > 0);
  elements.forEach(element => element.style.removeProperty('zoom'));
  const ratios = elements.map(
    element => element.clientWidth / element.scrollWidth,
  );
  elements.forEach((element, index) => {
    if (ratios[index] < 1) {
      element.style.zoom = String(ratios[index] * 0.98);
    }
  });
}

/** Stands in for `adjustsFontSizeToFit`, which react-native-web ignores. */
export function observeShrinkableText(): void {
  let frameId = 0;
  function scheduleUpdate(): void {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(shrinkOverflowingText);
  }
  new MutationObserver(scheduleUpdate).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
  window.addEventListener('resize', scheduleUpdate);
}
