import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import alertSound from './generated/alert.wav';

let player: AudioPlayer | undefined;

export async function playAlertSound(): Promise<void> {
  if (player) await player.seekTo(0);
  else await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(alertSound);
  player.play();
}
