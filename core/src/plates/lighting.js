import { element } from './svg.js';

const HEIGHTS = { grain: 0.28, low: 0.45, piece: 1.1, mound: 2, vessel: 3.6 };

/** Paints a mask in one colour, whose channels run from 0 to 1. */
const tint = (mask, [red, green, blue], opacity, result) =>
  element('feColorMatrix', {
    in: mask,
    values: `0 0 0 0 ${red} 0 0 0 0 ${green} 0 0 0 0 ${blue} 0 0 0 ${opacity} 0`,
    result,
  });

const shifted = (distance, result) =>
  element('feOffset', { in: 'soft', dx: distance * 0.7, dy: distance, result });

const edgeLeftBy = (mask, result) =>
  element('feComposite', { in: 'SourceAlpha', in2: mask, operator: 'out', result });

/** Filters that light a flat shape from the top left: a cast shadow, a bright edge and a dark one. */
export const lightingFilters = () =>
  Object.entries(HEIGHTS).map(([id, height]) =>
    element(
      'filter',
      { id, x: -0.6, y: -0.6, width: 2.4, height: 2.4, 'color-interpolation-filters': 'sRGB' },
      element('feGaussianBlur', { in: 'SourceAlpha', stdDeviation: height * 0.9, result: 'soft' }),
      shifted(height * 1.1, 'below'),
      shifted(-height * 0.8, 'above'),
      edgeLeftBy('below', 'topEdge'),
      edgeLeftBy('above', 'bottomEdge'),
      tint('below', [0.24, 0.1, 0.05], 0.45, 'shadow'),
      tint('topEdge', [1, 0.98, 0.9], 0.26, 'highlight'),
      tint('bottomEdge', [0.35, 0.14, 0.02], 0.24, 'shade'),
      element(
        'feMerge',
        {},
        ['shadow', 'SourceGraphic', 'highlight', 'shade'].map((layer) =>
          element('feMergeNode', { in: layer }),
        ),
      ),
    ),
  );
