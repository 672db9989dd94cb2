import type { UseQueryResult } from '@tanstack/react-query';

import type { Branding } from '../../domain/entities/branding';
import { useServices } from '../contexts';
import { useLiveQuery } from './useLiveQuery';

export function useBranding(): UseQueryResult<Branding> {
  const { branding } = useServices();
  return useLiveQuery(['branding'], branding.getBranding);
}
