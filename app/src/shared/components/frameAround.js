// As shares of the stage. More is kept above and below, where unread print would be.
const MAX_FILL = { x: 0.88, y: 0.68 };
const MAX_ZOOM = 5;

/** Where to lay a photo of `pixels` on a `stage`, so that its `points` are large and in the middle. */
export function frameAround(points, pixels, stage) {
  const axes = [
    ['x', 'width'],
    ['y', 'height'],
  ].map(([axis, side]) => {
    const shares = points.map((point) => point[axis]);
    const [from, to] = [Math.min(...shares), Math.max(...shares)];
    const fit = stage[side] / pixels[side];
    return {
      side,
      middle: (from + to) / 2,
      scale: fit * Math.min(MAX_ZOOM, MAX_FILL[axis] / (to - from)),
    };
  });
  const scale = Math.min(...axes.map((axis) => axis.scale));
  const [[left, width], [top, height]] = axes.map(({ side, middle }) => {
    const length = scale * pixels[side];
    const slack = stage[side] - length;
    const centred = stage[side] / 2 - middle * length;
    return [slack > 0 ? slack / 2 : Math.min(0, Math.max(slack, centred)), length];
  });
  return { left, top, width, height };
}
