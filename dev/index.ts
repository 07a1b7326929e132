import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createPhoneAdapters } from '@/adapters/phone/createPhoneAdapters';

import { createDevApp } from './createDevApp';
import { getServerUrl } from './getServerUrl';

const serverUrl = getServerUrl(new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname);

registerRootComponent(createDevApp(createPhoneAdapters(serverUrl), serverUrl));
