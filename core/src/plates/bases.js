// What lies under the pieces: grains, noodles, sauces, creams and breads.
import { evenSpots, GOLDEN_ANGLE, inset, spotIn } from './arrange.js';
import { arc, at, blob, d, line, path, shaded, specks, times } from './svg.js';

const GRAIN_LAYERS = 6;

const BREAD_OUTLINES = {
  slice: 'M-30 38Q-35 38-35 32V-14C-46-26-36-42-18-41Q0-44 18-41C36-42 46-26 35-14V32Q35 38 30 38Z',
  oval: 'M-27 44C-38 20-36-30-22-48C-4-62 33-40 33 0S-6 66-27 44Z',
  cracker: 'M-25-48H25Q29-48 29-44V44Q29 48 25 48H-25Q-29 48-29 44V-44Q-29-48-25-48Z',
  flat: 'M-42 0C-43-56 42-56 42 0S-41 56-42 0Z',
};

const outlineOf = (canvas, { rx, ry }, wobble) =>
  blob(canvas.random, rx, { ry, corners: 16, wobble });

const centred = ({ x, y }, ...parts) => at({ x, y }, parts);

export const speckle = (canvas, area, count, colour, width, length) =>
  specks(evenSpots(canvas, area, count), colour, width, length);

export function grains(canvas, { colours: [under, ...tones], length = 0.1, width }, area) {
  const { rx, ry = rx } = area;
  const count = Math.min((rx * ry * 5.5) / ((length + width) * width), canvas.maxGrains);
  const layer = (tone) =>
    speckle(canvas, inset(area, 1), Math.ceil(count / GRAIN_LAYERS), tone, width, length);
  return [
    canvas.raise('mound', centred(area, path(outlineOf(canvas, inset(area, 2.5), 0.03), under))),
    times(GRAIN_LAYERS, (index) => canvas.raise('grain', layer(tones[index % 2]))),
  ];
}

/** Noodles, as skeins of a few strands that curl the same way. */
export function nest(canvas, { colours: [light, dark], width }, area) {
  const skeins = Math.min(Math.round(area.rx ** 2 / 95), canvas.maxInHeap / 2);
  return [
    centred(area, path(outlineOf(canvas, inset(area, 7), 0.04), dark)),
    times(skeins, (index) => {
      const radius = area.rx * (0.95 - (0.65 * index) / skeins) ** 1.5;
      const sweep = canvas.between(150, 260);
      const strands = times(4, (strand) =>
        arc(
          Math.max(radius - strand * width * 1.05, 2),
          canvas.between(-14, 14),
          sweep + canvas.between(-14, 14),
        ),
      );
      const spot = { ...spotIn(canvas, inset(area, radius)), angle: index * GOLDEN_ANGLE };
      return canvas.raise(
        'low',
        at(spot, line(strands, dark, width), line(strands, light, width * 0.68)),
      );
    }),
  ];
}

/** A sauce or a soup, with the light on its ripples. */
export const pool = (canvas, colours, area, wobble = 0) => [
  centred(
    area,
    path(outlineOf(canvas, area, wobble), shaded(colours)),
    line([arc(area.rx * 0.86, 195, 250), arc(area.rx * 0.62, 20, 80)], '#FFFFFF33', 2),
  ),
  speckle(canvas, inset(area, 5), 36, `${colours[1]}88`, 2.4, 1),
  speckle(canvas, inset(area, 5), 26, '#FFF3C455', 1.8),
];

/** A spoonful of something thick, or a layer of it. */
export const dollop = (canvas, { colours, lumpy }, area) => [
  canvas.raise('piece', centred(area, path(outlineOf(canvas, area, 0.07), shaded(colours)))),
  lumpy
    ? colours.map((colour) =>
        canvas.raise('grain', speckle(canvas, inset(area, 3), 34, colour, 4.2, 1)),
      )
    : swirl(canvas, colours[0], area),
];

export function swirl(canvas, colour, area) {
  const radius = Math.min(area.rx, area.ry ?? Infinity);
  const halfTurns = times(4, (index) => {
    const across = radius * (1.42 - index * 0.34);
    return d`a${across / 2} ${across / 2} 0 0 1 ${index % 2 ? -across : across} 0`;
  });
  const spiral = line([d`M${-radius * 0.76} 0`, halfTurns], colour, Math.min(radius * 0.14, 4));
  return canvas.raise('grain', at({ ...area, angle: canvas.between(0, 360) }, spiral));
}

export const toastMarks = (canvas, area) => [
  speckle(canvas, area, 12, '#B5712C44', 4.5, 2),
  speckle(canvas, area, 14, '#8A4A1A66', 1.8, 1.2),
];

export function breadSlice(canvas, { form, crust, colours }, spot) {
  const outline = BREAD_OUTLINES[form];
  return canvas.raise(
    'mound',
    at(
      spot,
      path(outline, crust),
      at({ scale: form === 'flat' ? 0.97 : 0.89 }, path(outline, shaded(colours))),
      toastMarks(canvas, form === 'flat' ? { rx: 37 } : { rx: 24, ry: 34 }),
    ),
  );
}
