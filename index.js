import 'react-native-gesture-handler';
import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { watchSignIn } from './src/features/auth/api.js';
import { watchConnectivity } from './src/lib/connectivity.js';

watchConnectivity();
watchSignIn();
registerRootComponent(App);
