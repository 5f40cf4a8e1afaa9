import { isZone } from '@demilune/core/allowance';
import { idField } from '@demilune/core/records';
import { z } from 'zod';

export const zoneField = z.string().max(64).refine(isZone);

/** The input of an AI function: its own fields, beside her time zone and the request's id. */
export const aiInput = (fields) => z.object({ requestId: idField, zone: zoneField, ...fields });

export const AI_RATE = { calls: 60, seconds: 60 };
