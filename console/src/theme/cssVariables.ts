import type { CSSVariablesResolver } from '@mantine/core';
import type { Colors } from '@/assets/theme';

import { darkColors, ENTRY_DURATION_MS, evidenceColors, lightColors } from '@/assets/theme';

type CssVariables = Record<`--${string}`, string>;

/** The variables of a theme color that Mantine's components read. `6` is its default shade. */
const COLOR_SUFFIXES = ['text', 'filled', 'filled-hover', '6'];

/** Names each token `--<prefix>-<kebab-case key>`, such as `--color-text-secondary`. */
function buildTokenVariables(prefix: string, tokens: Record<string, string>): CssVariables {
  return Object.fromEntries(
    Object.entries(tokens).map(([key, value]) => [
      `--${prefix}-${key.replaceAll(/[A-Z]/g, '-$&').toLowerCase()}`,
      value,
    ]),
  );
}

function buildSchemeVariables(colors: Colors): CssVariables {
  return {
    ...buildTokenVariables('color', colors),
    '--color-neutral': colors.textPrimary,
    '--color-neutral-container': colors.surfaceRaised,
    '--color-primary-container': colors.surfaceRaised,
    '--color-input-border': `color-mix(in srgb, ${colors.textSecondary} 33%, ${colors.border})`,
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.textPrimary,
    '--mantine-color-bright': colors.textPrimary,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-error': colors.error,
    '--mantine-color-default': colors.surface,
    '--mantine-color-default-hover': colors.surfaceRaised,
    '--mantine-color-default-color': colors.textPrimary,
    '--mantine-color-default-border': colors.border,
    '--mantine-color-disabled': colors.surfaceRaised,
    '--mantine-color-disabled-color': colors.textSecondary,
    '--mantine-color-disabled-border': colors.border,
    '--mantine-primary-color-contrast': colors.onPrimary,
    ...Object.fromEntries(
      (['primary', 'success', 'warning', 'error'] as const).flatMap((name) =>
        COLOR_SUFFIXES.map((suffix) => [`--mantine-color-${name}-${suffix}`, colors[name]]),
      ),
    ),
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    ...buildTokenVariables('evidence', evidenceColors),
    // The sidebar and the sign-in panel are navy in both color schemes.
    ...buildTokenVariables('brand', darkColors),
    '--entry-duration': `${ENTRY_DURATION_MS}ms`,
  },
  light: buildSchemeVariables(lightColors),
  dark: buildSchemeVariables(darkColors),
});
