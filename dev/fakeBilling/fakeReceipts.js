export const fakeReceipts = () => ({});
