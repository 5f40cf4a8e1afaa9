import { idField } from '@demilune/core/records';
import { z } from 'zod';
import { readAllowance } from './allowance.js';
import { answerIn, answerRef } from './answers.js';
import { zoneField } from './request.js';

const requestIds = z.array(idField).max(100).default([]);

export const input = z.object({ zone: zoneField, waiting: requestIds, received: requestIds });

/**
 * Gives a phone the `answers` that it is `waiting` for, and names those still `pending`. It drops
 * the ones that it has `received`. It never asks the model and never costs a use.
 */
export async function handle({ input: { zone, waiting, received }, uid }, ports) {
  const refOf = (requestId) => answerRef(ports.db, uid, requestId);
  // The tally is read first, so that a call which ends meanwhile is found in one or the other.
  const { usage, allowance } = await readAllowance({ uid, zone }, ports);
  const kept = await Promise.all(waiting.map((id) => refOf(id).get()));
  await Promise.all(received.map((id) => refOf(id).delete()));

  const found = kept.filter(({ exists }) => exists);
  return {
    answers: Object.fromEntries(found.map((snapshot) => [snapshot.id, answerIn(snapshot)])),
    pending: Object.values(usage.pending).map(({ requestId }) => requestId),
    allowance,
  };
}
