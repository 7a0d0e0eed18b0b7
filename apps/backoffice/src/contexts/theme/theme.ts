import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  type MantineThemeOverride,
  type VariantColorsResolver,
} from '@mantine/core';
import { palettes, type Palette } from '@scooter/core';

const FONT = 'Saira, system-ui, sans-serif';
const { light, dark } = palettes;

/** Mantine draws its own rules, hovers and grounds from these two scales. */
// prettier-ignore
const gray: MantineColorsTuple = [
  light.ground, light.ground, light.line, light.line, light.muted,
  light.muted, light.muted, light.muted, light.text, light.text,
];
// prettier-ignore
const night: MantineColorsTuple = [
  dark.text, dark.muted, dark.muted, dark.muted, dark.line,
  dark.panel, dark.surface, dark.surface, dark.ground, dark.ground,
];

/** Cut corners would break a border, so every button is a flat fill. */
const variantColorResolver: VariantColorsResolver = (input) => {
  const border = 'none';
  if (input.variant === 'default') {
    return { background: 'var(--tint)', hover: 'var(--line)', color: 'var(--text)', border };
  }
  if (input.variant !== 'filled') return defaultVariantColorsResolver(input);
  const background = `var(--${input.color ?? 'brand'})`;
  const hover = `color-mix(in srgb, ${background} 85%, var(--text))`;
  return { background, hover, color: 'var(--on-brand)', border };
};

export function createOfficeTheme(palette: Palette): MantineThemeOverride {
  return createTheme({
    fontFamily: FONT,
    headings: {
      fontFamily: FONT,
      fontWeight: '600',
      sizes: {
        h1: { fontSize: '2rem', lineHeight: '1.15' },
        h2: { fontSize: '1.25rem', lineHeight: '1.3' },
        h3: { fontSize: '1rem', lineHeight: '1.3' },
      },
    },
    fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '1rem', lg: '1.25rem', xl: '2rem' },
    spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
    shadows: { xs: 'none', sm: 'none', md: 'none', lg: 'none', xl: 'none' },
    defaultRadius: 4,
    black: light.text,
    primaryColor: 'brand',
    colors: {
      gray,
      dark: night,
      brand: colorsTuple(palette.brand),
      good: colorsTuple(palette.good),
      danger: colorsTuple(palette.danger),
    },
    variantColorResolver,
    cursorType: 'pointer',
    respectReducedMotion: true,
    activeClassName: 'pressable',
    components: {
      Button: { classNames: { root: 'cut-button' } },
      Checkbox: { defaultProps: { iconColor: 'var(--on-brand)' } },
      Radio: { defaultProps: { iconColor: 'var(--on-brand)' } },
      InputWrapper: {
        defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      },
    },
  });
}

function toVariables(palette: Palette): Record<string, string> {
  const tokens = Object.entries(palette).map(([token, value]): [string, string] => [
    `--${token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`,
    value,
  ]);
  return {
    ...Object.fromEntries(tokens),
    '--tint': `color-mix(in srgb, ${palette.line} 60%, ${palette.surface})`,
    '--mantine-color-error': palette.danger,
    '--mantine-color-default-border': palette.line,
  };
}

export const cssVariablesResolver: CSSVariablesResolver = () => ({
  variables: {
    // The light theme's warning is a brown, which is muddy as a ground.
    '--warning-wash': dark.warning,
    '--panel-muted': dark.muted,
    '--panel-line': `color-mix(in srgb, ${dark.muted} 24%, transparent)`,
  },
  light: { ...toVariables(light), '--scrim': light.panel },
  dark: { ...toVariables(dark), '--scrim': 'black' },
});
