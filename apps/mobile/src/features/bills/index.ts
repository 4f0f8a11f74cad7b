export { BillLines } from './components/BillLines';
export { BillRow } from './components/BillRow';
export { cycleText } from './cycles';
export { useBills } from './hooks/useBills';
export { billedKWhText } from './lines';
