type Gradient = [start: string, end: string];

/** The backgrounds of courses that have no cover image. */
export const coverGradients: [Gradient, ...Gradient[]] = [
  ['#2B3A8F', '#5B73E8'],
  ['#C2410C', '#F59E0B'],
  ['#6D28D9', '#C084FC'],
  ['#0F766E', '#34C3A0'],
  ['#9D174D', '#F472A6'],
  ['#075985', '#38BDF8'],
  ['#3F6212', '#8BC34A'],
];
