import { Dimensions } from 'react-native';
import { typography } from '../theme';

function reportFontScale(fontScale: number) {
  const assignFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });
  assignFontScale();
  Dimensions.addEventListener('change', assignFontScale);
}

/** Emulates the phone's text size setting, which react-native-web does not implement. */
export function emulateTextScale(textScale: number): void {
  if (textScale === 1) {
    return;
  }
  reportFontScale(textScale);
  const rules = Object.values(typography).map(
    ({ fontFamily, fontSize, maxScale }) => {
      const scaledSize = fontSize * Math.min(textScale, maxScale);
      return `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"] {
      font-size: ${scaledSize}px !important;
      line-height: 1.3 !important;
    }`;
    },
  );
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets.push(styleSheet);
}
