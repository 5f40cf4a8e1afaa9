import Bugsnag from '@bugsnag/expo';
import { isProblem } from '@demilune/core/problems';

// Any message may quote what she typed or logged, so a report names only the kind of error and
// where in the code it arose.
function stripUserData(event) {
  for (const error of event.errors) {
    // A line of the message such as "at 12:30" is parsed as a frame of the stack.
    const quoted = error.errorMessage.split('\n').slice(1).join('\n');
    error.stacktrace = error.stacktrace.filter(({ file }) => !quoted.includes(file));
    error.errorMessage = '';
  }
  if (isProblem(event.originalError)) event.errors[0].errorMessage = event.originalError.kind;
  // Bugsnag files whatever was thrown in place of an Error under metadata.
  for (const section of Object.keys(event.toJSON().metaData)) event.clearMetadata(section);
}

/** The `crashReports` port. `endpoints` is for a Bugsnag that is hosted elsewhere. */
export function bugsnagReports({ apiKey, endpoints }) {
  if (!apiKey) return { report() {} };
  const client = Bugsnag.createClient({
    apiKey,
    endpoints,
    logger: null,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: stripUserData,
  });
  return { report: (error) => client.notify(error) };
}
