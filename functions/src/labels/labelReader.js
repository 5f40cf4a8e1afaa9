const modelReader = (model) => ({
  async read(photo, use) {
    const { transcribeLabel } = await import('./transcribeLabel.js');
    return transcribeLabel(model, photo, use);
  },
});

const embeddedReader = {
  async read(photo, { deadline }) {
    const { readLabelPhoto } = await import('./ocr/index.js');
    return readLabelPhoto(photo, { deadline });
  },
};

/** The label reader port: `read(photo, { uid, deadline })` gives `{ text, complete }`. */
export const labelReaderFor = (model) => (model.isSet ? modelReader(model) : embeddedReader);
