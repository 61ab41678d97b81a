import { DarkTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
} from 'react-native-paper';
import { corners } from './metrics';
import { palette } from './palette';
import { fonts } from './textStyles';

/** Covers what Paper's modal reads. */
export const themeForPaper: MD3Theme = {
  ...MD3DarkTheme,
  roundness: corners.regular,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.gold,
    background: palette.page,
    surface: palette.card,
    backdrop: palette.scrim,
  },
};

const face = (fontFamily: string) => ({
  fontFamily,
  fontWeight: 'normal' as const,
});

export const themeForNavigation: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.gold,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.line,
    notification: palette.danger,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.bold),
    heavy: face(fonts.bold),
  },
};
