export async function shareFile({ name, mimeType, fill }) {
  const chunks = [];
  const result = await fill((bytes) => chunks.push(bytes));
  const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return result;
}

// A download leaves no copy in the page.
export function removeSharedFiles() {}
