import { registerRootComponent } from 'expo';

import { createWebAdapters } from '@/adapters/web/createWebAdapters';
import { createApp } from '@/app/createApp';

const serverUrl = location.origin;

registerRootComponent(createApp({ adapters: createWebAdapters(serverUrl), serverUrl }));
