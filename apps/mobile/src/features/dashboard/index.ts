export { LiveReading } from './components/LiveReading';
export { PhaseTable } from './components/phases/PhaseTable';
export { PowerTiles } from './components/PowerTiles';
