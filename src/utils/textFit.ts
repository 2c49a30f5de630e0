// Upper bounds of the advance widths in Inter Medium with tabular figures, in em.
const SEPARATOR_WIDTH = 0.29;
const CHARACTER_WIDTH = 0.655;

function estimateEmWidth(text: string): number {
  let emWidth = 0;
  for (const character of text) {
    emWidth += character === '.' || character === ',' ? SEPARATOR_WIDTH : CHARACTER_WIDTH;
  }
  return emWidth;
}

export function pickWiderText(left: string, right: string): string {
  return estimateEmWidth(right) > estimateEmWidth(left) ? right : left;
}

/** Returns the largest font size at which the numeric `text` fits in `availableWidth`. */
export function getFittingFontSize(text: string, availableWidth: number): number {
  return availableWidth / estimateEmWidth(text);
}
