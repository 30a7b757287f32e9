// Synthesizes the alarm sound: a rising pentatonic phrase on soft bells that grows louder.
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/sun_alarm.wav';
const SAMPLE_RATE_HZ = 22_050;
/** iOS plays its default sound instead of one that lasts 30 s or more. */
const DURATION_SEC = 26;
const PHRASE_INTERVAL_SEC = 4;
const NOTE_INTERVAL_SEC = 0.36;
const ATTACK_SEC = 0.006;
const FADE_OUT_SEC = 2;
const PEAK_AMPLITUDE = 0.89;

/** MIDI note numbers in E major pentatonic, high enough for a phone's speaker. */
const PHRASES = [
  [76, 80, 83, 88],
  [78, 83, 85, 90],
  [76, 80, 83, 88, 92],
  [90, 88, 85, 83, 85],
  [76, 80, 83, 88, 90, 92],
  [95, 92, 90, 83, 85, 88],
];

const BELL_PARTIALS = [
  { frequencyRatio: 0.5, amplitude: 0.2, decaySec: 1.6 },
  { frequencyRatio: 1, amplitude: 1, decaySec: 1.1 },
  { frequencyRatio: 1.003, amplitude: 0.3, decaySec: 1.3 },
  { frequencyRatio: 2, amplitude: 0.28, decaySec: 0.5 },
  { frequencyRatio: 3.01, amplitude: 0.1, decaySec: 0.25 },
  { frequencyRatio: 4.2, amplitude: 0.05, decaySec: 0.1 },
];

function addBell(samples: Float64Array, midiNote: number, startSec: number, gain: number): void {
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  const startIndex = Math.round(startSec * SAMPLE_RATE_HZ);
  for (let index = startIndex; index < samples.length; index += 1) {
    const timeSec = (index - startIndex) / SAMPLE_RATE_HZ;
    for (const { frequencyRatio, amplitude, decaySec } of BELL_PARTIALS) {
      const envelope = Math.min(1, timeSec / ATTACK_SEC) * Math.exp(-timeSec / decaySec);
      const wave = Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * timeSec);
      samples[index] += gain * amplitude * envelope * wave;
    }
  }
}

function synthesizeChime(): Float64Array {
  const samples = new Float64Array(DURATION_SEC * SAMPLE_RATE_HZ);
  PHRASES.forEach((notes, phraseIndex) => {
    const gain = Math.min(1, 0.55 + 0.15 * phraseIndex);
    notes.forEach((midiNote, noteIndex) => {
      addBell(
        samples,
        midiNote,
        phraseIndex * PHRASE_INTERVAL_SEC + noteIndex * NOTE_INTERVAL_SEC,
        gain,
      );
    });
  });

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample, index) => {
    const fadeOut = Math.min(1, (DURATION_SEC - index / SAMPLE_RATE_HZ) / FADE_OUT_SEC);
    return (sample / peak) * PEAK_AMPLITUDE * fadeOut;
  });
}

/** 16-bit mono PCM. */
function encodeWav(samples: Float64Array): Buffer {
  const headerSize = 44;
  const buffer = Buffer.alloc(headerSize + samples.length * 2);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size.
  buffer.writeUInt16LE(1, 20); // PCM.
  buffer.writeUInt16LE(1, 22); // Channel count.
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second.
  buffer.writeUInt16LE(2, 32); // Bytes per frame.
  buffer.writeUInt16LE(16, 34); // Bits per sample.
  buffer.write('data', 36);
  buffer.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    buffer.writeInt16LE(Math.round(sample * 0x7fff), headerSize + index * 2),
  );
  return buffer;
}

writeFileSync(OUTPUT_PATH, encodeWav(synthesizeChime()));
console.log(`Wrote ${DURATION_SEC} s to ${OUTPUT_PATH}.`);
