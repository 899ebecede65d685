import type { MantineColorsTuple, VariantColorsResolver } from '@mantine/core';

import { colorsTuple, createTheme, rem } from '@mantine/core';

import { darkColors, lightColors, radii, spacing, typography } from '@/assets/theme';

import { componentDefaults } from './componentDefaults';

const TONE_NAMES = new Set(['neutral', 'success', 'warning', 'error']);

/** Mantine's light scheme draws its neutral surfaces from `gray`, lightest first. */
const gray: MantineColorsTuple = [
  lightColors.background,
  lightColors.surfaceRaised,
  lightColors.border,
  lightColors.border,
  lightColors.border,
  lightColors.textSecondary,
  lightColors.textSecondary,
  lightColors.textSecondary,
  lightColors.textPrimary,
  lightColors.textPrimary,
];

/** Mantine's dark scheme draws its neutral surfaces from `dark`, lightest first. */
const dark: MantineColorsTuple = [
  darkColors.textPrimary,
  darkColors.textSecondary,
  darkColors.textSecondary,
  darkColors.textSecondary,
  darkColors.border,
  darkColors.surfaceRaised,
  darkColors.surfaceRaised,
  darkColors.surface,
  darkColors.background,
  darkColors.background,
];

const resolveVariantColors: VariantColorsResolver = ({ color = 'primary', variant }) => {
  const name = TONE_NAMES.has(color) ? color : 'primary';
  const content = `var(--color-${name})`;
  const container = `var(--color-${name}-container)`;
  const border = '1px solid transparent';
  switch (variant) {
    case 'filled': {
      const hover = `color-mix(in srgb, ${content} 88%, var(--color-surface))`;
      return { background: content, hover, color: 'var(--color-on-primary)', border };
    }
    case 'light': {
      const hover = `color-mix(in srgb, ${container} 94%, ${content})`;
      return { background: container, hover, color: content, border };
    }
    case 'default': {
      return {
        background: 'var(--color-surface)',
        hover: container,
        color: content,
        border: '1px solid var(--color-input-border)',
      };
    }
    default: {
      return { background: 'transparent', hover: container, color: content, border };
    }
  }
};

function buildHeading(
  variant: keyof typeof typography,
  fontWeight: string,
): { fontSize: string; lineHeight: string; fontWeight: string } {
  const { fontSize, lineHeight } = typography[variant];
  return { fontSize: rem(fontSize), lineHeight: rem(lineHeight), fontWeight };
}

export const theme = createTheme({
  primaryColor: 'primary',
  black: lightColors.textPrimary,
  colors: {
    gray,
    dark,
    primary: colorsTuple(lightColors.primary),
    success: colorsTuple(lightColors.success),
    warning: colorsTuple(lightColors.warning),
    error: colorsTuple(lightColors.error),
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: 'Montserrat, sans-serif',
  fontFamilyMonospace: '"JetBrains Mono", monospace',
  fontSizes: {
    xs: rem(typography.label.fontSize),
    sm: rem(typography.caption.fontSize),
    md: rem(typography.body.fontSize),
    lg: rem(typography.title.fontSize),
    xl: rem(typography.headline.fontSize),
  },
  lineHeights: { xs: '1.35', sm: '1.4', md: '1.4', lg: '1.35', xl: '1.25' },
  headings: {
    sizes: {
      h1: buildHeading('headline', '700'),
      h2: buildHeading('title', '600'),
      h3: buildHeading('bodyStrong', '600'),
    },
  },
  spacing: {
    xs: rem(spacing.small),
    sm: rem(spacing.gap),
    md: rem(spacing.card),
    lg: rem(spacing.gutter),
    xl: rem(spacing.section),
  },
  radius: { sm: rem(6), md: rem(radii.input), lg: rem(radii.card), xl: rem(radii.pill) },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: componentDefaults,
});
