import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '@/App';
import { TEST_LOGINS } from '../testLogins';
import { ChoiceDialog } from './ChoiceDialog';
import { devServices, loginPicker } from './devServices';
import { FakeStoreDialog } from './FakeStoreDialog';

function DevRoot(): ReactNode {
  return (
    <>
      <App services={devServices} />
      <ChoiceDialog title="Test logins" choice={loginPicker} options={TEST_LOGINS} />
      <FakeStoreDialog billing={devServices.billing} />
    </>
  );
}

registerRootComponent(DevRoot);
