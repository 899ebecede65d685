/** Colors drawn on photos and paper, which do not follow the theme. */
export const evidenceColors = {
  hitMarker: '#FF8A4C',
  flaggedMarker: '#FFE14D',
  ringOverlay: '#7FD6FF',
  selectedMarker: '#FFFFFF',
  excludedMarker: '#C3CBDC',
  canvas: '#0F1428',
  ink: '#141938',
  paper: '#FFFFFF',
};

export const darkColors = {
  background: '#0F1428',
  surface: '#17213C',
  surfaceRaised: '#212D4F',
  border: '#2A3859',
  textPrimary: '#F5F7FC',
  textSecondary: '#A3AFC7',
  primary: '#8FA6FF',
  onPrimary: '#0F1428',
  success: '#5CE29A',
  successContainer: '#153B36',
  warning: '#F6D466',
  warningContainer: '#3A3626',
  error: '#FF7A8A',
  errorContainer: '#42233A',
  chart: '#5B7BEA',
  backdrop: '#04060FB8',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  background: '#F4F5FA',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDF8',
  border: '#DDE1EC',
  textPrimary: '#141938',
  textSecondary: '#55617A',
  primary: '#0F3460',
  onPrimary: '#FFFFFF',
  success: '#0B7040',
  successContainer: '#E1F5E9',
  warning: '#855B00',
  warningContainer: '#FFF3D1',
  error: '#BE2238',
  errorContainer: '#FCE5E8',
  chart: '#5B7BEA',
  backdrop: '#0F142880',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

/** Returns the token of text and icons in `tone`. */
export function getToneToken(tone: Tone): keyof Colors {
  return tone === 'neutral' ? 'textPrimary' : tone;
}

export function getToneColors(colors: Colors, tone: Tone): { content: string; container: string } {
  return {
    content: colors[getToneToken(tone)],
    container: tone === 'neutral' ? colors.surfaceRaised : colors[`${tone}Container`],
  };
}
