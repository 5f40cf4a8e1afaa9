/**
 * A food that can be drawn: the names that it goes by, its role on a plate, and how it looks.
 * `prepared` lists other looks, each with the words in a title or method that call for it.
 */
const withRole =
  (role) =>
  (names, look, prepared = []) => ({
    role,
    names: names.split(', '),
    look,
    prepared,
  });

// These look like a shape from ../shapes.
export const main = withRole('main');
export const side = withRole('side');
export const leaves = withRole('leaves');
export const topping = withRole('topping');
export const herb = withRole('herb');
export const citrus = withRole('citrus');

// These have only `colours`, and a size where it matters.
export const grain = withRole('grain');
export const noodles = withRole('noodles');
export const bread = withRole('bread');
export const cream = withRole('cream');
export const sauce = withRole('sauce');
export const drizzle = withRole('drizzle');
export const dust = withRole('dust');
export const unseen = withRole('unseen');

/** A look that is counted out, one piece for every `grams`, and never heaped. */
export const each = (grams, look) => ({ ...look, each: grams });

/** A look that colours a sauce or a smoothie `strength` times as much as its weight suggests. */
export const staining = (strength, look) => ({ ...look, strength });
