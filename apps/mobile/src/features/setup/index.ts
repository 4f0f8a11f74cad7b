export { LeftSetupNotice } from './components/LeftSetupNotice';
