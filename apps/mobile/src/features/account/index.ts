export { useMe } from './hooks/useMe';
