export { SiteNumberRow } from './components/SiteNumberRow';
export { SiteQuestions } from './components/SiteQuestions';
export { WiringChangeSheet, type WiringChange } from './components/WiringChangeSheet';
export { hasEarlyFirmware } from './firmware';
