export const spacing = {
  gutter: 16,
  card: 14,
  field: 14,
  row: 12,
  cardGap: 10,
  small: 8,
} as const;

export const radii = {
  control: 12,
  card: 14,
  header: 16,
  sheet: 24,
  pill: 999,
} as const;

export const opacities = {pressed: 0.6, disabled: 0.45} as const;

export const TOUCH_TARGET_SIZE = 48;
export const FAB_SIZE = 56;
export const MAX_CONTENT_WIDTH = 640;

export const LIST_PANE_WIDTH = 400;
export const TWO_PANE_MIN_SIZE = {width: 840, height: 600} as const;
