import { Saira_400Regular } from '@expo-google-fonts/saira/400Regular';
import { Saira_600SemiBold } from '@expo-google-fonts/saira/600SemiBold';
import { Saira_700Bold } from '@expo-google-fonts/saira/700Bold';
import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const cuts = { small: 8, large: 12 } as const;

export const FIELD_RADIUS = 4;
export const TOUCH_TARGET = 48;
export const MAIN_ACTION_HEIGHT = 56;
export const DIMMED_OPACITY = 0.6;
export const SCRIM = 'rgba(10, 5, 24, 0.64)';

export const fontFiles = { Saira_400Regular, Saira_600SemiBold, Saira_700Bold };

export const fonts = {
  regular: 'Saira_400Regular',
  semiBold: 'Saira_600SemiBold',
  bold: 'Saira_700Bold',
} satisfies Record<string, keyof typeof fontFiles>;

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  display: { ...figures, fontFamily: fonts.bold, fontSize: 56, lineHeight: 68 },
  title: { ...figures, fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  heading: { ...figures, fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  strong: { ...figures, fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** How close the map looks at a whole city, and at the streets around the rider. */
export const CITY_ZOOM = 13;
export const NEARBY_ZOOM = 16;
