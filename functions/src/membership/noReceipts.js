export const noReceipts = {};
