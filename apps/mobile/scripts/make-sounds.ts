import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SAMPLE_RATE = 22_050;
const ATTACK_SECONDS = 0.004;

interface Note {
  /** Semitones above middle C. */
  pitch: number;
  /** Start time in seconds. */
  at?: number;
  seconds: number;
  gain?: number;
}

// A pentatonic scale, so that any sequence of tiles makes a tune.
const TILE_PITCHES = [-5, -3, 0, 2, 4, 7, 9, 12, 14, 16, 19, 21, 24, 26, 28, 31];

const SOUNDS: Record<string, Note[]> = {
  tap: [{ pitch: 19, seconds: 0.06, gain: 0.2 }],
  tick: [{ pitch: 12, seconds: 0.12, gain: 0.25 }],
  switch: [0, 0.09].map((at) => ({ pitch: 21, at, seconds: 0.1 })),
  right: [16, 24].map((pitch, step) => ({ pitch, at: step * 0.07, seconds: 0.18 })),
  streak: [19, 24, 28].map((pitch, step) => ({ pitch, at: step * 0.05, seconds: 0.16, gain: 0.25 })),
  'long-streak': [24, 28, 31].map((pitch, step) => ({ pitch, at: step * 0.05, seconds: 0.16, gain: 0.22 })),
  star: [28, 36].map((pitch, step) => ({ pitch, at: step * 0.03, seconds: 0.18, gain: 0.18 })),
  wrong: [1, -3].map((pitch, step) => ({ pitch, at: step * 0.1, seconds: 0.2 })),
  reward: [12, 16, 19, 24].map((pitch, step) => ({ pitch, at: step * 0.09, seconds: 0.45 })),
  ...Object.fromEntries(TILE_PITCHES.map((pitch, tile) => [`tone-${tile}`, [{ pitch, seconds: 0.32 }]])),
};

/** A sine wave and its octave, with a quadratic decay. */
function getAmplitude({ pitch, at = 0, seconds, gain = 0.3 }: Note, time: number): number {
  const age = time - at;
  if (age < 0 || age > seconds) return 0;
  const phase = 2 * Math.PI * 261.63 * 2 ** (pitch / 12) * age;
  const envelope = Math.min(1, age / ATTACK_SECONDS) * (1 - age / seconds) ** 2;
  return gain * envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

function encodeWav(notes: Note[]): Buffer {
  const samples = Math.ceil(SAMPLE_RATE * Math.max(...notes.map(({ at = 0, seconds }) => at + seconds)));
  const wav = Buffer.alloc(44 + 2 * samples);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // length of the format block
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // one channel
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(2 * samples, 40);
  for (let sample = 0; sample < samples; sample += 1) {
    const mixed = notes.reduce((total, note) => total + getAmplitude(note, sample / SAMPLE_RATE), 0);
    wav.writeInt16LE(Math.round(mixed * 32_767), 44 + 2 * sample);
  }
  return wav;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(join(__dirname, '../assets/sounds', `${name}.wav`), encodeWav(notes));
}
