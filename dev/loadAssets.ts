import regularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import mediumUrl from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf?url';
import semiBoldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import iconsUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { fonts } from '../theme';

const FONT_URLS = {
  [fonts.regular]: regularUrl,
  [fonts.medium]: mediumUrl,
  [fonts.semiBold]: semiBoldUrl,
  MaterialDesignIcons: iconsUrl,
};

async function loadFont(family: string, url: string) {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

/** Loads what a phone build links natively: the fonts and Skia. */
export async function loadAssets(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...Object.entries(FONT_URLS).map(([family, url]) => loadFont(family, url)),
  ]);
}
