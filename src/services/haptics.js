import { trigger } from 'react-native-haptic-feedback';

function triggerSaveFeedback() {
  trigger('impactLight');
}

export default { triggerSaveFeedback };
