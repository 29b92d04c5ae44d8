import { createContext, useContext } from 'react';
import type { ServiceKey, Services } from '../Services';

export const ServicesContext = createContext<Services | null>(null);

export function useService<Service>(key: ServiceKey<Service>): Service {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useService needs a ServicesContext above it');
  }
  return services.get(key);
}
