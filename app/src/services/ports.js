/**
 * The app's edges, as its entry hands them to `startApp`: `firebase` (its settings), `media`,
 * `billing`, `signInProviders` and `crashReports`. They are held here rather than in React,
 * because sync and the widgets work with no screen.
 */
export const ports = {};

export const installPorts = (given) => Object.assign(ports, given);
