import dmSansBold from '../../assets/fonts/DMSans-Bold.ttf';
import dmSansMedium from '../../assets/fonts/DMSans-Medium.ttf';
import dmSansRegular from '../../assets/fonts/DMSans-Regular.ttf';
import frauncesSemiBold from '../../assets/fonts/Fraunces-SemiBold.ttf';

const FONT_URLS = {
  'DMSans-Regular': dmSansRegular,
  'DMSans-Medium': dmSansMedium,
  'DMSans-Bold': dmSansBold,
  'Fraunces-SemiBold': frauncesSemiBold,
};

/** Declares the fonts in a style element, which html2canvas copies into its capture. */
export async function loadFonts(): Promise<void> {
  const rules = await Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      // An object URL still loads when a capture runs offline.
      const objectUrl = URL.createObjectURL(await (await fetch(url)).blob());
      return `@font-face {font-family: "${family}"; src: url("${objectUrl}");}`;
    }),
  );
  document.head.appendChild(document.createElement('style')).textContent =
    rules.join('\n');
  await Promise.all(
    Object.keys(FONT_URLS).map(family =>
      document.fonts.load(`1em "${family}"`),
    ),
  );
}
