// First, because `uuid` needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import App from './App';
import { readEnvironment } from './src/config/environment';
import { createRuntime } from './src/runtime';
import { createNativeDevice } from './src/services/native/createNativeDevice';

const { apiUrl, mapboxToken } = readEnvironment();

// At module scope: the system can launch the app without its UI to deliver a ride's fixes.
const runtime = createRuntime({ device: createNativeDevice({ mapboxToken }), apiUrl });

registerRootComponent(() => <App runtime={runtime} />);
