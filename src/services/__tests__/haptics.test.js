import {
  installNativeModules,
  PLATFORMS,
} from '../../../test/native/installNativeModules';

test.each(PLATFORMS)(
  'triggerSaveFeedback on %s gives one light impact that obeys the system settings',
  platform => {
    const { RNHapticFeedback } = installNativeModules(platform);

    require('../haptics').default.triggerSaveFeedback();

    expect(RNHapticFeedback.trigger.mock.calls).toEqual([
      [
        'impactLight',
        { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
      ],
    ]);
  },
);
