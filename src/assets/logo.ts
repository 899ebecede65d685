/** Geometry of the logo in a 64 by 64 box: a shield that holds a ring and a center dot. */
export const logoGeometry = {
  viewBox: '0 0 64 64',
  shieldPath: 'M32 2 56.5 10.5V30C56.5 45.5 46.5 56.5 32 62 17.5 56.5 7.5 45.5 7.5 30V10.5Z',
  center: { x: 32, y: 30.5 },
  ringRadius: 14,
  ringStrokeWidth: 3.5,
  dotRadius: 6,
};
