export { SimpleTariffFields } from './components/SimpleTariffFields';
export { useSimpleTariff } from './hooks/useSimpleTariff';
export { RefusedAnswers, TariffFields } from './components/TariffFields';
export { OutsideCostNote } from './components/OutsideCostNote';
export { currentTariff } from './history';
export { usePriceHistory } from './hooks/usePriceHistory';
export { useTariffForm } from './hooks/useTariffForm';
