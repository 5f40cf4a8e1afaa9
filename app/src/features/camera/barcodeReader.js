/** A phone has its barcode reader built in. */
export function prepareBarcodeReader() {}
