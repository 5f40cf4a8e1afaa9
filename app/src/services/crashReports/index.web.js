/** Bugsnag's Expo package runs only on phones; a browser keeps its errors in its own console. */
export const bugsnagReports = () => ({ report: (error) => console.error(error) });
