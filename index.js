import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/platform/native';

import { name as appName } from './app.json';

/** The API of `npm run dev`. metro.config.js refuses a release bundle without RANGESEAL_API_URL. */
const DEVELOPMENT_API_URL = 'http://localhost:8000';

const services = createNativeServices(process.env.RANGESEAL_API_URL || DEVELOPMENT_API_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
