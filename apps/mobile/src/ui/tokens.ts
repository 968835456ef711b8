export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { none: 0, sm: 8, md: 14, lg: 20, xl: 28, full: 999 } as const;
export type Radius = keyof typeof radius;

export const stroke = { thin: 1, thick: 2, bar: 6 } as const;

/** The least height of anything that can be pressed. */
export const target = { normal: 48, large: 60 } as const;

export const iconSize = { sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const pictureSize = { sm: 48, md: 64, dish: 88, lg: 96 } as const;

export const contentWidth = {
  tile: 288,
  dialog: 420,
  sheet: 560,
  narrow: 680,
  wide: 1160,
} as const;

/** The window widths at which each layout starts. */
export const breakpoints = { tablet: 720, desktop: 1080 } as const;

export const disabledOpacity = 0.45;

export const mapHeight = { compact: 168, phone: 260, wide: 380 } as const;
