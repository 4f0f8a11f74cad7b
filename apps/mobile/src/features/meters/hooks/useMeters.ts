import { useQuery } from '@tanstack/react-query';
import { metersQuery } from '../services/meterCache';

export const useMeters = () => useQuery(metersQuery);
