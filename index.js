// Must stay first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { services } from './src/services/nativeServices';
import { registerPressHandlers } from './src/services/notificationPresses';

function Root() {
  return createElement(App, { services });
}

// Android also runs this file without rendering, to deliver a background event.
registerPressHandlers();

AppRegistry.registerComponent(appName, () => Root);
