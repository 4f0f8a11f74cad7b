export { AllMetersCard } from './components/AllMetersCard';
