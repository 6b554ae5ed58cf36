import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Product } from '@/services/billing/billing';
import { useServices } from '../app/useRuntime';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}
