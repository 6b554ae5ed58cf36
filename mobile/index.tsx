import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { createProductionServices } from './config/productionServices';
import { appSettingsSchema } from './config/settings';
import { App } from './src/App';

const services = createProductionServices(appSettingsSchema.parse(Constants.expoConfig?.extra));

function Root(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(Root);
