import { isZone } from '@demilune/core/allowance';
import { idField } from '@demilune/core/records';
import { z } from 'zod';

// A phone may name a zone that is unknown here, such as "GMT+08:00". That must not cost her the AI
// or a purchase, so her day then ends by UTC.
export const zoneField = z.string().max(64).refine(isZone).catch('UTC');

/** The input of an AI function: its own fields, beside her time zone and the request's id. */
export const aiInput = (fields) => z.object({ requestId: idField, zone: zoneField, ...fields });

export const AI_RATE = { calls: 60, seconds: 60 };
