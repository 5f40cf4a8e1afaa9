export { confirm, confirmDiscard } from './confirm';
export { closeSheets, openSheet } from './sheets';
export { reportIfFault, showProblem, showToast, showUndo } from './toasts';
