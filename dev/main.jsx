/** The preview's entry point: the real App, with browser stand-ins for the native services. */
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../src/App';
import applyFontScale from './preview/applyFontScale';
import mapEscapeToBackButton from './preview/mapEscapeToBackButton';
import { consumeOptions } from './preview/options';
import Preview from './preview/Preview';
import applyScenario from './scenarios/applyScenario';
import createBrowserServices from './standIns/createBrowserServices';
import { browserStorage } from './standIns/createStorage';

const options = consumeOptions();
await applyScenario(browserStorage, options);
applyFontScale(Number(options.fontScale ?? 1));
mapEscapeToBackButton();
// Detaches inactive screens, which is the default on a phone but not in a browser.
enableScreens();

const services = createBrowserServices(options);
createRoot(document.getElementById('root')).render(
  <Preview options={options} services={services}>
    <App services={services} />
  </Preview>,
);
