const itself = (value) => value;

export const sum = (items, of = itself) => items.reduce((total, item) => total + of(item), 0);

export const mean = (items, of) => sum(items, of) / (items.length || 1);

export const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

export const minBy = (items, of) => items.reduce((a, b) => (of(b) < of(a) ? b : a), items[0]);
