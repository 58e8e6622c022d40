const dark = {
  page: '#0A0A0A',
  card: '#111111',
  raised: '#1F1F23',
  bubble: '#1F1F23',
  input: '#181818',
  outline: '#1C1C1C',
  /** The edge of something that can be tapped or typed in. */
  controlOutline: '#3A3A3F',
  track: '#1C1C1C',
  thumb: '#2C2C2C',
  text: '#FFFFFF',
  secondary: '#868686',
  /** Text and icons on a solid green, violet, orange, amber or red. */
  onAccent: '#0A0A0A',
  green: '#4ADE80',
  violet: '#B48CFF',
  orange: '#FB923C',
  amber: '#E6A000',
  red: '#FF5555',
  sheen: '#FFFFFF08',
  glass: '#1F1F23D9',
  scrim: '#00000073',
  shadow: '#00000080',
};

export type Colors = typeof dark;

const light: Colors = {
  page: '#F0F0F0',
  card: '#FFFFFF',
  raised: '#E8E8ED',
  bubble: '#FFFFFF',
  input: '#E8E8ED',
  outline: '#C0C0C8',
  controlOutline: '#C0C0C8',
  track: '#0000000F',
  thumb: '#0000001A',
  text: '#0D1117',
  secondary: '#4B5563',
  onAccent: '#FFFFFF',
  green: '#00793D',
  violet: '#5D4CF5',
  orange: '#AA4E03',
  amber: '#9D5714',
  red: '#CB212D',
  sheen: '#FFFFFF00',
  glass: '#FFFFFFE6',
  scrim: '#00000073',
  shadow: '#0D111724',
};

export const palettes = { dark, light };

export type Scheme = keyof typeof palettes;
export type Accent = 'green' | 'violet' | 'orange' | 'amber' | 'red';
export type Tone = Accent | 'text' | 'secondary' | 'onAccent';

/** A `#RRGGBB` colour, thinned to a status tint unless another opacity is given. */
export function tint(color: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color.slice(0, 7) + alpha.padStart(2, '0');
}
