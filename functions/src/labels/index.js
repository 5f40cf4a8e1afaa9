import { callable } from '../platform/callable.js';

// The embedded reader keeps both cores busy and peaks under 1 GB, so an instance reads one photo.
const READER_SIZE = { memory: '2GiB', cpu: 2, concurrency: 1 };

export const labelFunctions = (ports) => ({
  analyzeLabel: callable(
    ports,
    { secrets: ports.model.secrets, ...READER_SIZE },
    () => import('./analyzeLabel.js'),
  ),
});
