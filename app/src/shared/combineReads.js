/** Several `useRecords` results as one `{ status, retry }`. */
export const combineReads = (...reads) => ({
  status:
    ['failed', 'loading'].find((status) => reads.some((read) => read.status === status)) ?? 'ready',
  retry: () => reads.forEach(({ retry }) => retry()),
});
