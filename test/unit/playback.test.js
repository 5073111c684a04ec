import { createPlayback } from '../../src/services/media/playback';
import { createFakeVideoPlayer } from '../support/fakeVideoPlayer';

function connectPlayback({ isLoaded = true } = {}) {
  const player = createFakeVideoPlayer('https://api.test/video.mp4');
  const playback = createPlayback(player);
  playback.connect();
  if (isLoaded) {
    player.finishLoading(60);
  }
  return { player, playback };
}

test('a range requested while loading plays once the source has loaded', () => {
  const { player, playback } = connectPlayback({ isLoaded: false });

  playback.playRange({ startSec: 12 });
  player.finishLoading(60);

  expect(player).toMatchObject({ currentTime: 12, playing: true });
});

test('a pause while loading cancels the request to play', () => {
  const { player, playback } = connectPlayback({ isLoaded: false });

  playback.play();
  playback.pause();
  player.finishLoading(60);

  expect(player.playing).toBe(false);
});

test('a range pauses at its end', () => {
  const { player, playback } = connectPlayback();

  playback.playRange({ startSec: 10, endSec: 15 });
  player.advanceTo(15.05);

  expect(player.playing).toBe(false);
});

test('playback continues past the end of a finished range', () => {
  const { player, playback } = connectPlayback();
  playback.playRange({ startSec: 10, endSec: 15 });
  player.advanceTo(15.05);

  playback.play();
  player.advanceTo(15.2);

  expect(player.playing).toBe(true);
});

test('a position reported from before a seek does not end the range', () => {
  const { player, playback } = connectPlayback();
  playback.play();
  player.advanceTo(50);

  playback.playRange({ startSec: 10, endSec: 15 });
  player.advanceTo(50.1);

  expect(playback.getState()).toMatchObject({ isPlaying: true, timeSec: 10 });
});

test('playback jumps over a skipped range', () => {
  const { player, playback } = connectPlayback();
  playback.setSkippedRanges([{ startSec: 20, endSec: 30 }]);

  playback.play();
  player.advanceTo(20.05);

  expect(player.currentTime).toBe(30);
});

test('a requested range includes its skipped parts', () => {
  const { player, playback } = connectPlayback();
  playback.setSkippedRanges([{ startSec: 20, endSec: 30 }]);

  playback.playRange({ startSec: 19, endSec: 31 });
  player.advanceTo(20.05);

  expect(player.currentTime).toBe(20.05);
});

test('play at the end restarts the video', () => {
  const { player, playback } = connectPlayback();
  player.advanceTo(59.96);

  playback.play();

  expect(player.currentTime).toBe(0);
});

test('a seek stays within the video', () => {
  const { player, playback } = connectPlayback();

  playback.seekTo(75);

  expect(player.currentTime).toBe(60);
});

test('a reload after an error continues from the same position', () => {
  const { player, playback } = connectPlayback();
  playback.play();
  player.advanceTo(42);
  player.fail();

  playback.reloadSource('https://api.test/renewed.mp4');
  player.finishLoading(60);

  expect(player).toMatchObject({ currentTime: 42, playing: true });
});
