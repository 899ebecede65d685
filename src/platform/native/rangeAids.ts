import type { RangeAids } from '../services';

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';

/** Alternating pause and vibration lengths. iOS ignores the lengths and vibrates for 400 ms. */
const VIBRATION_PATTERNS_MS = { start: [0, 400], stop: [0, 300, 150, 300] };

function playTone(fileName: string): void {
  const isIos = Platform.OS === 'ios';
  // Each of these categories sounds in silent mode.
  Sound.setCategory(isIos ? 'Playback' : 'Alarm');
  const directory = `${isIos ? Sound.MAIN_BUNDLE : 'asset:'}/sounds`;
  const tone = new Sound(fileName, directory, (error) => {
    if (error) return;
    // On iOS, the library replays a loaded tone when the audio route changes. On a live range
    // that would be a false start signal, so no tone stays loaded.
    tone.play(() => tone.release());
  });
}

export const rangeAids: RangeAids = {
  setKeepAwake(isEnabled) {
    if (isEnabled) activateKeepAwake();
    else deactivateKeepAwake();
  },

  playSignal(signal) {
    Vibration.vibrate(VIBRATION_PATTERNS_MS[signal]);
    playTone(`${signal}.wav`);
  },
};
