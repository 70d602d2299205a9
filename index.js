// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeAdapters} from './src/native';
import {createApplication} from './src/session/createApplication';

const adapters = createNativeAdapters();
// Created outside React, so that tracking runs without an Android activity.
const application = createApplication(adapters);

function Root() {
  return createElement(App, {adapters, application});
}

async function waitUntilTrackingStops() {
  await application.restoreSession();
  await application.getState().session?.dutyTracker.waitUntilStopped();
}

AppRegistry.registerComponent(appName, () => Root);
adapters.backgroundService.registerResumeTask(waitUntilTrackingStops);
