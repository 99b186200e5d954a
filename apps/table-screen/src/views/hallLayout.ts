export type Size = { width: number; height: number };

/** The size of one table's card with its gap, in multiples of its font size. */
const CARD_SIZE_EM: Size = { width: 14, height: 7 };

type HallLayout = { columnCount: number; fontSizePx: number };

/** Returns the number of columns at which `tableCount` cards are largest in `area`, which is in pixels. */
export function computeHallLayout(tableCount: number, area: Size): HallLayout {
  let bestLayout: HallLayout = { columnCount: 1, fontSizePx: 0 };
  for (let columnCount = 1; columnCount <= tableCount; columnCount += 1) {
    const rowCount = Math.ceil(tableCount / columnCount);
    const fontSizePx = Math.min(
      area.width / columnCount / CARD_SIZE_EM.width,
      area.height / rowCount / CARD_SIZE_EM.height,
    );
    if (fontSizePx > bestLayout.fontSizePx) bestLayout = { columnCount, fontSizePx };
  }
  return bestLayout;
}
