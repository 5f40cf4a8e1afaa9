import Bugsnag from '@bugsnag/expo';
import { isProblem } from '@demilune/core/problems';

// Any message may quote what she typed or logged, so a report names only the kind of error and
// where in the code it arose.
function keepOnlyTheFault(event) {
  const { originalError } = event;
  for (const error of event.errors) error.errorMessage = '';
  if (isProblem(originalError)) event.errors[0].errorMessage = originalError.kind;
}

/** The `crashReports` port. `endpoints` is for a Bugsnag that is hosted elsewhere. */
export function bugsnagReports({ apiKey, endpoints }) {
  if (!apiKey) return { report() {} };
  const client = Bugsnag.createClient({
    apiKey,
    endpoints,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: keepOnlyTheFault,
  });
  return { report: (error) => client.notify(error) };
}
