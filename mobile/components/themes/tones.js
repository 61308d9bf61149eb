/** Pairs of theme colours that keep their contrast, for tags and notices. */
export const TONES = {
  neutral: { fill: 'fill', ink: 'text' },
  brand: { fill: 'brand', ink: 'onPrimary' },
  success: { fill: 'successFill', ink: 'success' },
  danger: { fill: 'dangerFill', ink: 'danger' },
};
