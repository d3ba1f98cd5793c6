import type { Page } from '@playwright/test';

import { waitForLayout } from './display';

/** Gives `fontScale` to every mounted `useWindowDimensions`, which reports 1 in a browser. */
function setWindowFontScale(fontScale: number) {
  const container = Object.entries(document.getElementById('root')!).find(([key]) =>
    key.startsWith('__reactContainer'),
  );
  const fibers = [container?.[1].stateNode.current];
  for (const fiber of fibers) {
    fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.memoizedState?.fontScale) hook.queue?.dispatch({ ...hook.memoizedState, fontScale });
    }
  }
}

/** react-native-web drops `maxFontSizeMultiplier`, so each limit is read from React's props. */
function scaleText(fontScale: number) {
  function findMaxScale(element: HTMLElement) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const selector = ':is([dir=auto], [dir=auto] span):not([data-scaled])';
  const elements = [...document.querySelectorAll<HTMLElement>(selector)];
  // Every size is read before any is written, because a nested span inherits its parent's.
  const styles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(fontScale, findMaxScale(element));
    return {
      fontSize: `calc(${fontSize} * ${factor})`,
      lineHeight: `calc(${lineHeight} * ${factor})`,
    };
  });
  elements.forEach((element, index) => {
    Object.assign(element.style, styles[index]);
    element.toggleAttribute('data-scaled');
  });
}

/** Emulates a phone's font scale, which a browser lacks. Call it again after a resize. */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate(setWindowFontScale, fontScale);
  await waitForLayout(page);
  await page.evaluate(scaleText, fontScale);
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
