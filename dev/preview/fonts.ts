import interBold from '../../assets/fonts/Inter-Bold.ttf?url';
import interMedium from '../../assets/fonts/Inter-Medium.ttf?url';
import interRegular from '../../assets/fonts/Inter-Regular.ttf?url';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf?url';
import jetBrainsMono from '../../assets/fonts/JetBrainsMono-Medium.ttf?url';
import type { FontLoader, FontName } from '../../src/platform/FontLoader';

const FONT_URLS: Record<FontName, string> = {
  'Inter-Regular': interRegular,
  'Inter-Medium': interMedium,
  'Inter-SemiBold': interSemiBold,
  'Inter-Bold': interBold,
  'JetBrainsMono-Medium': jetBrainsMono,
};

export const browserFontLoader: FontLoader = {
  async readFont(name) {
    const response = await fetch(FONT_URLS[name]);
    return new Uint8Array(await response.arrayBuffer());
  },
};

export async function registerFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([name, url]) =>
      document.fonts.add(await new FontFace(name, `url(${url})`).load()),
    ),
  );
}
