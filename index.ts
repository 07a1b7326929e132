import { registerRootComponent } from 'expo';

import { createPhoneAdapters } from '@/adapters/phone/createPhoneAdapters';
import { createApp } from '@/app/createApp';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl)
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set to the origin of the server at build time');

registerRootComponent(createApp({ adapters: createPhoneAdapters(serverUrl), serverUrl }));
