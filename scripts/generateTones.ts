/** Writes the timer's tones to src/assets/sounds. */

import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'src/assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const MAX_AMPLITUDE = 32_000;
/** A ramp at each end of a beep prevents a click. */
const RAMP_SEC = 0.005;

/** Phone speakers are loudest, and hearing is most sensitive, from 2 to 4 kHz. */
const START_FREQUENCY_HZ = 2800;
const STOP_FREQUENCY_HZ = 2000;

function createSilence(durationSec: number): number[] {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, () => 0);
}

function createBeep(frequencyHz: number, durationSec: number): number[] {
  return createSilence(durationSec).map((_sample, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeSec / RAMP_SEC, (durationSec - timeSec) / RAMP_SEC);
    return Math.round(MAX_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeSec));
  });
}

/** Returns a mono, 16-bit PCM WAVE file. */
function encodeWave(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const stopBeep = createBeep(STOP_FREQUENCY_HZ, 0.3);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/start.wav`, encodeWave(createBeep(START_FREQUENCY_HZ, 0.4)));
writeFileSync(
  `${OUTPUT_DIRECTORY}/stop.wav`,
  encodeWave([...stopBeep, ...createSilence(0.15), ...stopBeep]),
);
