type Size = { width: number; height: number };
/** The offsets are in points, from the center of the frame. */
type FigureViewport = { scale: number; offsetX: number; offsetY: number };
export type ViewportChange = { scaleChange?: number; changeX?: number; changeY?: number };

const MAX_SCALE = 6;

function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, contentLength - frameLength) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Zooms about the center of `frame`, and pans no further than the edges of `figure`. */
export function applyViewportChange(
  viewport: FigureViewport,
  { scaleChange = 1, changeX = 0, changeY = 0 }: ViewportChange,
  figure: Size,
  frame: Size,
): FigureViewport {
  'worklet';
  const scale = Math.min(Math.max(viewport.scale * scaleChange, 1), MAX_SCALE);
  const offsetFactor = scale / viewport.scale;
  const pointsPerPixel = scale * Math.min(frame.width / figure.width, frame.height / figure.height);
  const offsetX = viewport.offsetX * offsetFactor + changeX;
  const offsetY = viewport.offsetY * offsetFactor + changeY;
  return {
    scale,
    offsetX: clampOffset(offsetX, figure.width * pointsPerPixel, frame.width),
    offsetY: clampOffset(offsetY, figure.height * pointsPerPixel, frame.height),
  };
}
