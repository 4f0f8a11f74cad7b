export { ChecksCard } from './components/ChecksCard';
export { HealthLine } from './components/HealthLine';
export { attentionText, healthLineOf } from './summary';
