export { SimpleTariffFields } from './components/SimpleTariffFields';
export { useSimpleTariff } from './hooks/useSimpleTariff';
