import { getDocumentAsync } from 'expo-document-picker';

const bytesOf = async (body) => new Uint8Array(await body.arrayBuffer());

export const readFileBytes = async (uri) => bytesOf(await fetch(uri));

export async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ name, size, file }) => ({
    name,
    size,
    read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
  }));
}

// A browser reads a picked file where it is.
export function removePickedFiles() {}
