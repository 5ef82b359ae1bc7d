import { afterAll, beforeAll } from 'vitest';
import { testApps, type TestApp } from '../test-app';
import { startLocalVendors, type LocalVendors } from './local-vendors';

export const PUBLIC_URL = 'https://wisdom.example.com';

export interface VendorApp {
  world: TestApp;
  vendors: LocalVendors;
}

/** Like `testApps`, for apps that use the local Apple and Google, which share the app's clock. */
export function vendorApps(): (env?: Record<string, string>) => VendorApp {
  const start = testApps();
  let vendors: LocalVendors;
  let world: TestApp;
  beforeAll(async () => {
    vendors = await startLocalVendors(PUBLIC_URL, () => world.now);
  });
  afterAll(() => vendors.close());
  return (env) => {
    vendors.down = false;
    vendors.play.refusesAcknowledgement = false;
    world = start({ env: { ...vendors.env, ...env } });
    return { world, vendors };
  };
}
