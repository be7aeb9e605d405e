import '@expo/metro-runtime';
import './browser/text-input-state';

import { registerRootComponent } from 'expo';

import { Preview } from './preview';

registerRootComponent(Preview);
