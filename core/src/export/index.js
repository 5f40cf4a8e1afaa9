export { exportedRecord } from './records.js';
export { RECORDS_A_PHOTO, writeExport } from './writeExport.js';
