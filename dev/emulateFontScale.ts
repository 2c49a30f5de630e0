import { Dimensions } from 'react-native';

type Fiber = { memoizedProps: { maxFontSizeMultiplier?: number } | null; return: Fiber | null };

/** Reads `maxFontSizeMultiplier` from the React tree, because it does not reach the DOM. */
function getMaxFontScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  // The closest fibers belong to the DOM element and to its `Text` or `TextInput`.
  let fiber = fiberEntry?.[1] as Fiber | null | undefined;
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
}

/** Emulates the phone's text size setting, which react-native-web ignores. */
export function emulateFontScale(fontScale: number) {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = dimension => Object.assign(getDimensions(dimension), { fontScale });

  // React sets `font-size`; `font-size-adjust` scales the glyphs without overwriting it.
  const INTER_X_HEIGHT = 0.546;
  function scaleText() {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.fontSizeAdjust = String(INTER_X_HEIGHT * scale);
    }
    requestAnimationFrame(scaleText);
  }
  scaleText();
}
