/** The color token pairs that Badge, IconCircle and Notice take as `tone`. */
export const TONES = {
  primary: { background: 'primarySoft', foreground: 'onPrimarySoft' },
  accent: { background: 'accentSoft', foreground: 'onAccentSoft' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  neutral: { background: 'border', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  scrim: { background: 'photoScrim', foreground: 'onPhotoScrim' },
};
