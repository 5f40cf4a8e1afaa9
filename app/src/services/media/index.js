import { callFunction } from '../functions';
import { createMediaStore } from './createMediaStore';
import { readBase64 } from './readBase64';

export const functionsMediaStore = createMediaStore({ call: callFunction, readBase64 });
