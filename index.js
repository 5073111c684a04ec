import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { createDeviceAdapters } from './src/device';

registerRootComponent(createApp(createDeviceAdapters()));
