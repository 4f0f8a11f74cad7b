export { CommissioningRow } from './components/CommissioningRow';
