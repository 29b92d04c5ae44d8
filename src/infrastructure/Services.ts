import 'reflect-metadata';
import { container, instanceCachingFactory, type DependencyContainer, type InjectionToken } from 'tsyringe';
import type { Token } from './tokens';

export type ServiceKey<Service> = Token<Service> | { prototype: Service };

/** A tsyringe container with factory registrations only: its decorators do not compile for React Native. */
export class Services {
  constructor(private readonly scope: DependencyContainer = container.createChildContainer()) {}

  /** One instance, made when it is first asked for. */
  provide<Service>(key: ServiceKey<Service>, make: () => NoInfer<Service>): void {
    this.scope.register(key as InjectionToken<Service>, { useFactory: instanceCachingFactory(make) });
  }

  get<Service>(key: ServiceKey<Service>): Service {
    return this.scope.resolve(key as InjectionToken<Service>);
  }

  child(): Services {
    return new Services(this.scope.createChildContainer());
  }
}
