/** Several `useRecords` results as one `{ status, retry, isIncomplete }`. */
export const combineReads = (...reads) => ({
  status:
    ['failed', 'loading'].find((status) => reads.some((read) => read.status === status)) ?? 'ready',
  retry: () => reads.forEach(({ retry }) => retry()),
  isIncomplete: reads.some((read) => read.isIncomplete),
});
