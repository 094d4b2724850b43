import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts, radius, tones } from './tokens';

const { ink, card, page, wash, quiet } = colors;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radius.md,
  fonts: configureFonts({
    config: { fontFamily: fonts.body, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: ink,
    onPrimary: card,
    primaryContainer: wash,
    onPrimaryContainer: ink,
    secondary: ink,
    onSecondary: card,
    secondaryContainer: ink,
    onSecondaryContainer: card,
    tertiary: ink,
    tertiaryContainer: wash,
    onTertiaryContainer: ink,
    background: page,
    onBackground: ink,
    surface: card,
    onSurface: ink,
    surfaceVariant: wash,
    onSurfaceVariant: ink,
    surfaceDisabled: colors.hairline,
    onSurfaceDisabled: quiet,
    outline: ink,
    outlineVariant: colors.hairline,
    inverseSurface: ink,
    inverseOnSurface: card,
    inversePrimary: tones.amber.tint,
    error: tones.red.text,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.clear,
      level1: card,
      level2: card,
      level3: page,
      level4: page,
      level5: page,
    },
  },
};
