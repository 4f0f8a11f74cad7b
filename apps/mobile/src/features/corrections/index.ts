export { ReplaceMeterCard } from './components/ReplaceMeterCard';
