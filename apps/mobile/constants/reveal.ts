/** The reveal lies on a picture, so it looks the same in both themes. */
export const revealColors = {
  veil: '#1B165059',
  ground: ['#3B3480', '#17405C'],
  light: '#FFFFFF',
  mark: '#FFFFFF99',
  seam: '#FFFFFF1F',
  fill: '#4ADE80',
  spark: '#FFE27A',
  plate: '#0A0A0AB8',
  /** Shows through a transparent photo. */
  paper: '#FFFFFF',
} as const;

export const reveal = {
  /** The blur's sigma, as a share of the picture's width. */
  blur: 0.03,
  /** Lets the sheet leave first, so that the kid is looking at the picture. */
  pauseMs: 300,
  sweepMs: 900,
  cheerMs: 2800,
};
