// Upper bounds of the advance widths in Inter Medium with tabular figures, in em.
const SEPARATOR_WIDTH = 0.31;
const CHARACTER_WIDTH = 0.66;

/** Returns the largest font size at which the numeric `text` fits in `availableWidth`. */
export function getFittingFontSize(text: string, availableWidth: number): number {
  const separatorCount = text.match(/[.,]/g)?.length ?? 0;
  const emWidth =
    separatorCount * SEPARATOR_WIDTH + (text.length - separatorCount) * CHARACTER_WIDTH;
  return Math.floor(availableWidth / emWidth);
}
