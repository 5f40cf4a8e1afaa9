import { createContext } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from './toasts';

export const useSheets = create(() => ({ sheets: [], nextId: 1 }));

/** What a frame gives the sheet inside it: `{ id, dismiss, refit, setEdited }`. */
export const SheetContext = createContext(null);

export const topSheetId = ({ sheets }) => sheets.findLast(({ closing }) => !closing)?.id;

export const titleIdOf = (sheetId) => `sheet-title-${sheetId}`;

const change = (update) => useSheets.setState(({ sheets }) => ({ sheets: update(sheets) }));

export const sheetWithId = (id, { sheets } = useSheets.getState()) =>
  sheets.find((sheet) => sheet.id === id);

export function closeSheet(id, answer) {
  const sheet = sheetWithId(id);
  // The end of the slide asks again, by when the keyboard may belong to the next sheet.
  if (!sheet || sheet.closing) return;
  Keyboard.dismiss();
  change((sheets) => sheets.map((each) => (each.id === id ? { ...each, closing: true } : each)));
  sheet.resolve(answer);
}

export const removeSheet = (id) => change((sheets) => sheets.filter((sheet) => sheet.id !== id));

export const closeSheets = () => useSheets.getState().sheets.forEach(({ id }) => closeSheet(id));

/**
 * Shows `Content`, which draws a `Sheet` and is given `close(answer)` beside `props`.
 * Resolves with that answer, or with undefined when she dismisses the sheet.
 */
export const openSheet = (Content, props) =>
  new Promise((resolve) => {
    hideToast();
    Keyboard.dismiss();
    const { sheets, nextId: id } = useSheets.getState();
    const content = <Content {...props} close={(answer) => closeSheet(id, answer)} />;
    useSheets.setState({ sheets: [...sheets, { id, content, resolve }], nextId: id + 1 });
  });
