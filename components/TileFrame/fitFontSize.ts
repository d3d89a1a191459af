const HORIZONTAL_PADDING = 8;
/** Advance of a wide hexadecimal digit in Inter Bold, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.72;

/** Returns the largest font size up to `maxFontSize` at which `text` fits `tileWidth`. */
export function fitFontSize(text: string, tileWidth: number, maxFontSize: number): number {
  const fittingSize = (tileWidth - HORIZONTAL_PADDING) / (text.length * CHARACTER_WIDTH_EM);
  return Math.floor(Math.min(maxFontSize, fittingSize));
}
