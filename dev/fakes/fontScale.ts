import {Dimensions, type ScaledSize} from 'react-native';

/** Returns a setter for the fontScale of useWindowDimensions, which is always 1 in a browser. */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentFontScale = 1;
  // This listener precedes the app's, which receive the same object.
  Dimensions.addEventListener('change', ({window}: {window: ScaledSize}) =>
    Object.assign(window, {fontScale: currentFontScale}),
  );
  return fontScale => {
    if (fontScale !== currentFontScale) {
      currentFontScale = fontScale;
      // A resize is reported only if the stored values differ from the browser's.
      Object.assign(Dimensions.get('window'), {fontScale: 0});
      visualViewport?.dispatchEvent(new Event('resize'));
    }
  };
}
