export { WiringStatus } from './components/WiringStatus';
export { WiringWarnings } from './components/WiringWarnings';
