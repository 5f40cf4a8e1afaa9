import { greatest, range } from 'd3-array';
import { fitWeight } from './weightModel.js';

// How far her need may move in a day, as a standard deviation.
const NEED_SD_KCAL = { usual: 7, drifting: 25, shift: 350 };
const SHIFT_DAYS_AGO = range(14, 99, 14);
// How much likelier, as a logarithm, a changed need must make her weigh-ins before it is believed.
// Looking for a shift takes seven more fits, so it is skipped when a drifting need fits clearly worse.
const MIN_LOG_LIKELIHOOD_GAIN = { toSearch: -1, toAccept: 2.5 };

/**
 * `fitWeight` under the account of her need that best explains the scales. It usually moves slowly.
 * But a new job, or logging that has grown looser, shifts it, and her older weeks then mislead.
 */
export function bestFit(log) {
  const fitWith = (needSdOn) => fitWeight({ ...log, needSdOn });
  const usual = fitWith(() => NEED_SD_KCAL.usual);
  if (!log.energy.some(Boolean)) return usual;

  const gainOf = ({ logLikelihood }) => logLikelihood - usual.logLikelihood;
  const drifting = fitWith(() => NEED_SD_KCAL.drifting);
  if (gainOf(drifting) < MIN_LOG_LIKELIHOOD_GAIN.toSearch) return usual;

  const shifted = SHIFT_DAYS_AGO.map((daysAgo) =>
    fitWith((day) => NEED_SD_KCAL[day === log.dates.length - daysAgo ? 'shift' : 'usual']),
  );
  const best = greatest([drifting, ...shifted], gainOf);
  return gainOf(best) > MIN_LOG_LIKELIHOOD_GAIN.toAccept ? best : usual;
}
