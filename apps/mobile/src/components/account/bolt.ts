/** The brand's mark. The app's icons are rendered from it too. */
export const BOLT = { size: 100, path: 'M42 0H74L58 38H86L34 100L44 57H16Z' };
