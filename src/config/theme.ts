import type {Theme as NavigationTheme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
} from 'react-native-paper';
import type {MD3Theme} from 'react-native-paper';

import {darkColors, lightColors} from './colors';
import type {Palette} from './colors';
import {fontFaces, textStyles} from './typography';

export type DeskroverTheme = MD3Theme & {colors: Palette};

const paperFonts = configureFonts({
  config: {...fontFaces.semiBold, letterSpacing: 0},
});

/** Sets every Material colour role, since an unset one stays purple. */
function createTheme(baseTheme: MD3Theme, palette: Palette): DeskroverTheme {
  const {primary, onPrimary, primaryContainer, surface, onSurface} = palette;
  return {
    ...baseTheme,
    fonts: {
      ...paperFonts,
      default: {...paperFonts.default, ...fontFaces.medium},
      // The calendar's days and month names.
      bodySmall: {...paperFonts.bodySmall, ...textStyles.body},
      titleSmall: {...paperFonts.titleSmall, ...textStyles.cardTitle},
    },
    colors: {
      ...palette,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      onErrorContainer: palette.error,
      onBackground: onSurface,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.outline,
      inverseSurface: onSurface,
      inverseOnSurface: surface,
      shadow: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function createNavigationTheme({
  dark,
  colors,
}: DeskroverTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: fontFaces.medium,
      medium: fontFaces.semiBold,
      bold: fontFaces.bold,
      heavy: fontFaces.extraBold,
    },
  };
}

export function useThemeColors(): Palette {
  return useTheme<DeskroverTheme>().colors;
}
