// One character past ASCII would make an engine hold the whole source at two bytes a character.
const escaped = (text) =>
  text
    .replace(/[`\\$]/g, '\\$&')
    .replace(/[^\t-~]/g, (each) => `\\u${each.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** A generated module that exports each list as one text, which costs nothing until it is split. */
export function textModule(heading, lists) {
  const exported = Object.entries(lists).map(
    ([name, lines]) => `export const ${name} = \`${escaped(lines.join('\n'))}\`;\n`,
  );
  return `// ${heading}\n${exported.join('')}`;
}
