import { BackHandler } from 'react-native';

/** react-native-web's BackHandler only logs an error. Here Escape closes the top dialog. */
export default function mapEscapeToBackButton() {
  let handlers = [];

  BackHandler.addEventListener = (eventName, handler) => {
    handlers = [handler, ...handlers];
    return {
      remove() {
        handlers = handlers.filter(other => other !== handler);
      },
    };
  };

  window.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      handlers.some(handler => handler());
    }
  });
}
