import { MINUTE } from '@demilune/core/dates';
import { allowanceAt } from '@demilune/core/membership';
import { useNow } from '../../../shared/hooks/useNow';
import { standing } from '../standing';

export const useAllowance = () => allowanceAt(standing.use(), useNow(MINUTE));
