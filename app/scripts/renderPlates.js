// Draws the library's plates into app/assets/plates. See docs/artwork.md.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { drawPlate } from '@demilune/core/plates';
import { RECIPES } from '@demilune/core/recipes';
import sharp from 'sharp';

const FOLDER = join(import.meta.dirname, '../assets/plates');
const WIDTH = 840;
const CELL = { width: 390, height: 260, columns: 5 };

// The drawing is 300 units wide, which sharp takes for pixels at 72 to the inch.
function render(recipe, quality, width) {
  const svg = drawPlate(recipe, { quality, position: RECIPES.indexOf(recipe) });
  return sharp(Buffer.from(svg), { density: (72 * width) / 300 });
}

async function writeSheet(recipes, quality, file) {
  const { width, height, columns } = CELL;
  const cells = await Promise.all(
    recipes.map(async (recipe, index) => ({
      input: await render(recipe, quality, width).png().toBuffer(),
      left: (index % columns) * width,
      top: Math.floor(index / columns) * height,
    })),
  );
  const size = { width: width * columns, height: height * Math.ceil(cells.length / columns) };
  await sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(cells)
    .toFile(file);
}

async function writePictures(recipes) {
  await mkdir(FOLDER, { recursive: true });
  await Promise.all(
    recipes.map((recipe) =>
      render(recipe, 'full', WIDTH)
        .removeAlpha()
        .webp({ quality: 68, effort: 6, smartSubsample: true })
        .toFile(join(FOLDER, `${recipe.id}.webp`)),
    ),
  );
  const entries = RECIPES.map(({ id }) => `  '${id}': () => require('./${id}.webp'),\n`);
  await writeFile(
    join(FOLDER, 'index.generated.js'),
    `// Written by app/scripts/renderPlates.js.\nexport const PLATES = {\n${entries.join('')}};\n`,
  );
}

const { values, positionals: ids } = parseArgs({
  allowPositionals: true,
  options: { sheet: { type: 'string' }, quality: { type: 'string', default: 'full' } },
});
const unknown = ids.filter((id) => !RECIPES.some((recipe) => recipe.id === id));
if (unknown.length > 0) throw new Error(`No such recipe: ${unknown.join(', ')}`);
const chosen = RECIPES.filter(({ id }) => ids.length === 0 || ids.includes(id));

if (values.sheet) {
  await writeSheet(chosen, values.quality, values.sheet);
} else {
  if (ids.length === 0) await rm(FOLDER, { recursive: true, force: true });
  await writePictures(chosen);
}
