import type { Page } from '@playwright/test';

/**
 * Scales the page's text as a phone's font scale does. react-native-web drops
 * `maxFontSizeMultiplier`, so each element's limit is read from the props of its React ancestors.
 */
export function applyFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    function findMaxScale(element: HTMLElement) {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')];
    // Every size is read before any is written, because a nested span inherits its parent's.
    const styles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, findMaxScale(element));
      return {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: `calc(${lineHeight} * ${factor})`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, styles[index]));
  }, fontScale);
}

/** Lists the text that is truncated, or runs off the screen outside a horizontal scroll view. */
export function listClippedText(page: Page) {
  return page
    .locator('[dir=auto]:not(input)')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isInHorizontalScrollView(element: Element | null): boolean {
        if (!element) return false;
        return (
          getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScrollView(element.parentElement)
        );
      }

      function isClipped(element: Element) {
        const { left, right } = element.getBoundingClientRect();
        const isOffScreen =
          (left < 0 || right > window.innerWidth) && !isInHorizontalScrollView(element);
        return isOffScreen || element.scrollWidth > element.clientWidth + 1;
      }

      return elements.filter(isClipped).map((element) => element.textContent);
    });
}
