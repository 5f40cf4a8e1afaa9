import { z } from 'zod';
import { readStanding } from '../ai/allowance.js';
import { zoneField } from '../ai/request.js';

export const input = z.object({ zone: zoneField });

export const handle = ({ input: { zone }, uid }, ports) => readStanding({ uid, zone }, ports);
