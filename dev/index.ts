import '@expo/metro-runtime';
import './browser/native-behavior';

import { registerRootComponent } from 'expo';

import { Preview } from './preview';

registerRootComponent(Preview);
