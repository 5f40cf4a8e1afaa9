import { File } from 'expo-file-system';

export const readBase64 = (uri) => new File(uri).base64();
