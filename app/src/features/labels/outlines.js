// A scan stores a photo's outlines as "x,y x,y …;…" in thousandths, a fifth of the size of objects.
import { MAX_OUTLINED_ROWS, photoName } from '@demilune/core/records';

const SCALE = 1000;

/** What a scan stores of the outlines that were `read` on a photo, as a list of one or none. */
export function packOutlines(photo, { outlines = [] }) {
  const rows = outlines
    .slice(-MAX_OUTLINED_ROWS)
    .map(({ points }) =>
      points.map(({ x, y }) => [x, y].map((share) => Math.round(SCALE * share))).join(' '),
    );
  return photo && rows.length > 0 ? [{ photoId: photoName(photo), rows: rows.join(';') }] : [];
}

export function outlinesOn(photo, scan) {
  const packed = scan.outlines?.find(({ photoId }) => photoId === photoName(photo));
  return (packed?.rows.split(';') ?? []).map((row) => ({
    points: [...row.matchAll(/(\d+),(\d+)/g)].map(([, x, y]) => ({ x: x / SCALE, y: y / SCALE })),
  }));
}
