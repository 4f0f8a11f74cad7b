export { DayReasons } from './components/DayReasons';
export { MoneyReasons } from './components/MoneyReasons';
export { PriceNow } from './components/PriceNow';
export { useDayPrices } from './hooks/useDayPrices';
export { reasonTexts } from './reasons';
export { priceShading } from './shading';
