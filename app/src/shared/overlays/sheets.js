import { createContext } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from './toasts';

export const useSheets = create(() => ({ sheets: [] }));
export const SheetContext = createContext(null);

export const topSheetId = ({ sheets }) => sheets.findLast(({ closing }) => !closing)?.id;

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
    let isClosed = false;
    const close = (answer) => {
      // The end of the slide asks again, by when the keyboard may belong to the next sheet.
      if (isClosed) return;
      isClosed = true;
      Keyboard.dismiss();
      change((sheets) =>
        sheets.map((sheet) => (sheet.id === id ? { ...sheet, closing: true } : sheet)),
      );
      resolve(answer);
    };
    // Made once, so that closing a sheet or opening another does not redraw it.
    const view = (
      <SheetContext value={{ id, close, remove }}>
        <Content {...props} close={close} />
      </SheetContext>
    );
    hideToast();
    Keyboard.dismiss();
    change((sheets) => [...sheets, { id, view, close, closing: false }]);
  });

export const closeSheets = () => useSheets.getState().sheets.forEach(({ close }) => close());
