// Synthetic mono sounds for the demo, as 16-bit PCM.
import { getNoise } from './shapes.js';

export const SOUND_SAMPLE_RATE = 16_000;
const SYLLABLES_PER_SEC = 4.2;
const GEAR_DURATION_SEC = 2;

/** `describeTone(timeSec)` returns the `{ frequencyHz, amplitude }` of a tone with two overtones. */
function synthesizeSound(durationSec, describeTone) {
  let angle = 0;
  const samples = Int16Array.from({ length: durationSec * SOUND_SAMPLE_RATE }, (_value, index) => {
    const { frequencyHz, amplitude } = describeTone(index / SOUND_SAMPLE_RATE);
    angle += (2 * Math.PI * frequencyHz) / SOUND_SAMPLE_RATE;
    return (
      amplitude * 18_000 * (Math.sin(angle) + Math.sin(2 * angle) / 2 + Math.sin(3 * angle) / 3)
    );
  });
  return Buffer.from(samples.buffer);
}

/** Repeats the sound of one gear, which holds a whole number of cycles and so has no click. */
export function createEngineSound(durationSec) {
  const gearSound = synthesizeSound(GEAR_DURATION_SEC, (timeSec) => {
    const revRatio = timeSec / GEAR_DURATION_SEC;
    return { frequencyHz: 110 + 70 * revRatio, amplitude: 0.06 + 0.16 * revRatio };
  });
  return Buffer.alloc((gearSound.length * durationSec) / GEAR_DURATION_SEC, gearSound);
}

/** A murmur with the rhythm of speech, except in the `[startSec, endSec]` pairs of `silences`. */
export function createVoiceSound(durationSec, silences) {
  return synthesizeSound(durationSec, (timeSec) => {
    const syllable = timeSec * SYLLABLES_PER_SEC;
    const stress = getNoise(Math.floor(syllable));
    const isSilent = silences.some(([startSec, endSec]) => timeSec >= startSec && timeSec < endSec);
    const loudness = (0.04 + 0.7 * stress ** 2) * Math.abs(Math.sin(Math.PI * syllable));
    return { frequencyHz: 115 + 45 * stress, amplitude: isSilent ? 0 : loudness };
  });
}
