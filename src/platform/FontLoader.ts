/** The PostScript name of a font, which is also its file name in assets/fonts/. */
export type FontName =
  | 'Inter-Regular'
  | 'Inter-Medium'
  | 'Inter-SemiBold'
  | 'Inter-Bold'
  | 'JetBrainsMono-Medium';

export interface FontLoader {
  /** Reads a bundled TrueType file, for embedding in a PDF. */
  readFont(name: FontName): Promise<Uint8Array>;
}
