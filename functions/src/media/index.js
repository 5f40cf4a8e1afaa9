import { callable } from '../platform/callable.js';

export const mediaFunctions = (ports) => ({
  putPhoto: callable(ports, { memory: '1GiB' }, () => import('./putPhoto.js')),
  getPhoto: callable(ports, { memory: '1GiB' }, () => import('./getPhoto.js')),
  removePhoto: callable(ports, {}, () => import('./removePhoto.js')),
});
