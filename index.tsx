import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/createDeviceServices';
import { lockPhoneToPortrait } from '@/services/system/orientationLockAdapter';

const services = createDeviceServices();
lockPhoneToPortrait();

registerRootComponent(() => <App services={services} />);
