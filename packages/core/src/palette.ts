export const BRAND_NAME = 'Lampo';

const light = {
  ground: '#F4F2FA',
  surface: '#FFFFFF',
  line: '#D6D0E8',
  text: '#170E33',
  muted: '#5A5178',
  brand: '#C8006E',
  onBrand: '#FFFFFF',
  panel: '#170E33',
  onPanel: '#FFFFFF',
  glow: '#FF6FB8',
  bike: '#00668F',
  good: '#086B48',
  warning: '#835000',
  danger: '#B3200F',
};

export type Palette = typeof light;

const dark: Palette = {
  ground: '#120B26',
  surface: '#1E1540',
  line: '#3B2F6B',
  text: '#F6F2FF',
  muted: '#B3A8D9',
  brand: '#FF4FA8',
  onBrand: '#1A0311',
  panel: '#2A1D5C',
  onPanel: '#FFFFFF',
  glow: '#FF6FB8',
  bike: '#52D3FF',
  good: '#45E6A8',
  warning: '#FFC857',
  danger: '#FF8F7D',
};

export const palettes = { light, dark };
