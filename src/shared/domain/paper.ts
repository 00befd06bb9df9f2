export const PAPER_SIZES = ['letter', 'a4'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

/** Integers, as the native PDF renderer requires. */
export const PAPER_POINTS: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** Applied by `@page` on Android and by the renderer's padding options on iOS. */
export const PAGE_MARGIN_POINTS = 42;
