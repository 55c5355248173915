import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/root';
import { createDeviceServices } from '@/services/device-services';

registerRootComponent(createRootComponent(createDeviceServices()));
