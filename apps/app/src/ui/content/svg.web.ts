/** A browser has these elements itself. */
export const [Circle, Line, Path, Rect, Svg] = ['circle', 'line', 'path', 'rect', 'svg'] as const;
