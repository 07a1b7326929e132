import { registerRootComponent } from 'expo';

import { createWebAdapters } from '@/adapters/web/createWebAdapters';

import { createDevApp } from './createDevApp';
import { getServerUrl } from './getServerUrl';

const serverUrl = getServerUrl(location.hostname);

registerRootComponent(createDevApp(createWebAdapters(serverUrl), serverUrl));
