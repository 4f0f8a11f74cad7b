export { meQuery, useMe } from './hooks/useMe';
