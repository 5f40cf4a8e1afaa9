export { exportedRecord } from './records.js';
export { RECORDS_PER_PHOTO, writeExport } from './writeExport.js';
