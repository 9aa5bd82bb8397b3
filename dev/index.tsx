import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from '@/app/App';

import { simulateFontScale } from './simulator/simulateFontScale';
import { SimulatorControls } from './simulator/SimulatorControls';
import { createSimulatorStore } from './simulator/simulatorStore';
import { createPreviewServices } from './standIns/createPreviewServices';
import { MailPreview } from './standIns/MailPreview';
import { installTextInputStandIn } from './standIns/textInputStandIn';

function startPreview(): void {
  // startDevEnvironment.ts sets the variable. Browser tests pass the same values as overrides.
  const simulator = createSimulatorStore(JSON.parse(process.env.EXPO_PUBLIC_PREVIEW_START ?? '{}'));
  globalThis.simulatorStore = simulator;
  simulateFontScale(simulator);
  installTextInputStandIn();
  const services = createPreviewServices(simulator);

  registerRootComponent(() => (
    <>
      <App services={services} />
      <MailPreview />
      <SimulatorControls simulator={simulator} />
    </>
  ));
}

// The portal redirects its login popup to this page, which then only hands the code back.
if (maybeCompleteAuthSession().type !== 'success' || !window.opener) startPreview();
