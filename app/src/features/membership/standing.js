import { allowanceAt } from '@demilune/core/membership';
import { callFunction } from '../../services/functions';
import { newId } from '../../services/ids';
import { reportIfFault } from '../../shared/overlays';
import { accountValue } from '../../storage';

/** The `{ entitlement, allowance }` that the server last sent. */
export const standing = accountValue('membership');

export const currentAllowance = () => allowanceAt(standing.get(), Date.now());

const phoneZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

function keepAllowance(allowance) {
  if (allowance) standing.set({ ...standing.get(), allowance }).catch(reportIfFault);
}

/** Calls an AI function, and keeps the allowance that comes with its answer or its refusal. */
export async function callAi(name, data, options) {
  const request = { ...data, zone: phoneZone(), requestId: data?.requestId ?? newId() };
  try {
    const answer = await callFunction(name, request, options);
    keepAllowance(answer.allowance);
    return answer;
  } catch (error) {
    keepAllowance(error.details?.allowance);
    throw error;
  }
}
