const SAMPLES = 5000;
// A few specks of shine do not make a photo bright.
const SPECKS = 25;
const [DIM, BRIGHT] = [160, 230];

/** A picture from a dim aisle, made as bright as the networks expect. Any other is left as it is. */
export function brighten(picture) {
  const { data } = picture;
  const levelAt = (_, at) => data[Math.floor((at * data.length) / SAMPLES) + (at % 3)];
  const brightest = Uint8Array.from({ length: SAMPLES }, levelAt).sort().at(-SPECKS);
  if (brightest > DIM) return picture;
  const gain = BRIGHT / Math.max(1, brightest);
  return { ...picture, data: data.map((level) => Math.min(255, gain * level)) };
}
