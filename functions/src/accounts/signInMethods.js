import { z } from 'zod';

export { SIGNED_OUT_RATE as rate } from './guards.js';
export const open = true;
export const input = z.object({});

export const handle = (request, { signIn }) => signIn.methods;
