/** Lengths are in density-independent pixels. */
export const spacing = { tight: 4, small: 8, gap: 12, card: 16, gutter: 20, section: 24 };

export const radii = { card: 16, input: 12, pill: 999 };

export const sizes = {
  touchTarget: 48,
  primaryAction: 56,
  /** The minimum height of a screen's header. */
  header: 68,
  icon: 22,
  smallIcon: 14,
  /** Keeps a tablet's lines and controls within reach. */
  maxContentWidth: 640,
};

export const ENTRY_DURATION_MS = 200;
