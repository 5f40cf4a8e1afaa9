import { createContext } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from './toasts';

export const useSheets = create(() => ({ sheets: [] }));
export const SheetContext = createContext(null);

const change = (update) => useSheets.setState(({ sheets }) => ({ sheets: update(sheets) }));

let opened = 0;

/**
 * Shows `Content`, which draws a `Sheet` and is given `close(answer)` beside `props`.
 * Resolves with that answer, or with undefined when she dismisses the sheet.
 */
export const openSheet = (Content, props) =>
  new Promise((resolve) => {
    const id = ++opened;
    const remove = () => change((sheets) => sheets.filter((sheet) => sheet.id !== id));
    const close = (answer) => {
      Keyboard.dismiss();
      change((sheets) =>
        sheets.map((sheet) => (sheet.id === id ? { ...sheet, closing: true } : sheet)),
      );
      resolve(answer);
    };
    hideToast();
    Keyboard.dismiss();
    change((sheets) => [...sheets, { id, Content, props, close, remove, closing: false }]);
  });

export const closeSheets = () => useSheets.getState().sheets.forEach(({ close }) => close());
