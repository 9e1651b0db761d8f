import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createSound } from "./createSound";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const player = { seekTo: jest.fn(), play: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  createAudioPlayer.mockReturnValue(player);
});

test("an alert is audible in silent mode", async () => {
  await createSound().playAlert();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: "duckOthers" });
});

test("each alert rewinds and plays the same player", async () => {
  const sound = createSound();

  await sound.playAlert();
  await sound.playAlert();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});
