import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import alertTone from "~/assets/sounds/alert.wav";

export function createSound() {
  let player = null;

  return {
    async playAlert() {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
      player ??= createAudioPlayer(alertTone);
      // A player stays at the end of its source after playback.
      await player.seekTo(0);
      player.play();
    },
  };
}
