import { registerRootComponent } from 'expo';

import { createWebAdapters } from '@/adapters/web/createWebAdapters';
import { createApp } from '@/app/createApp';

registerRootComponent(createApp({ adapters: createWebAdapters(), serverUrl: location.origin }));
