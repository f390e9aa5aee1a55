/** The leaf and its winding midrib, as SVG paths in a 100 × 100 box. */
export const LOGO = {
  leafPath: "M88 12C52 10 22 24 20 56c-.5 9 2 16 6 20 5 3 12 5 20 4C78 76 90 48 88 12Z",
  midribPath: "M12 88 28 72c7-7 1-14 10-17s11-1 12-9 6-8 11-9 8-4 10-8",
  midribWidth: 6,
};
