import { expect, it } from 'vitest';

import { applyViewportChange } from './figureViewport';

const FIGURE = { width: 800, height: 400 };
const FRAME = { width: 400, height: 700 };
const VIEWPORT = { scale: 2, offsetX: 50, offsetY: 0 };

it('stops a pan at the edge of the figure', () => {
  expect(applyViewportChange(VIEWPORT, { changeX: 900 }, FIGURE, FRAME).offsetX).toBe(200);
});

it('does not pan along an axis on which the figure fits the frame', () => {
  expect(applyViewportChange(VIEWPORT, { changeY: 100 }, FIGURE, FRAME).offsetY).toBe(0);
});

it('keeps the same point centered while zooming', () => {
  expect(applyViewportChange(VIEWPORT, { scaleChange: 2 }, FIGURE, FRAME).offsetX).toBe(100);
});

it('does not zoom out beyond the whole figure', () => {
  expect(applyViewportChange(VIEWPORT, { scaleChange: 0.1 }, FIGURE, FRAME).scale).toBe(1);
});
