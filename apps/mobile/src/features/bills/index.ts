export { BillLines } from './components/BillLines';
export { BillRow } from './components/BillRow';
export { cycleText, spanOfCycle, type Cycle } from './cycles';
export { useBills } from './hooks/useBills';
