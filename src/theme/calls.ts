/** Translucent colours of the call screen, which is always dark. */
export const callColors = {
  ring: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};
