export { confirm, confirmDiscard } from './confirm';
export { removeWithUndo } from './removeWithUndo';
export { saveEdit } from './saveEdit';
export { closeSheets, openSheet } from './sheets';
export { reportUnexpected, showProblem, showToast, showUndo } from './toasts';
