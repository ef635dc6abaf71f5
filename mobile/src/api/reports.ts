import type { InsuranceReport } from '@coffee-cart/core/contracts/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

export const fetchInsuranceReport = (): Promise<InsuranceReport> =>
  api.get('/reports/insurance');

export function useInsuranceReport(): UseQueryResult<InsuranceReport> {
  return useQuery({
    queryKey: ['reports', 'insurance'],
    queryFn: fetchInsuranceReport,
  });
}
