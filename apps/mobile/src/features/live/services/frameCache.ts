import AsyncStorage from '@react-native-async-storage/async-storage';
import { toFrame, type LiveFrame } from '@smart-meter/core/frame';
import * as z from 'zod';

const STORAGE_KEY = 'last-frames';

// Bare channels keep 5,000 meters well inside Android's 2 MB limit on one stored value.
const watts = z.array(z.number());
const storedSchema = z.array(z.tuple([z.string(), z.number(), watts, watts]));

// The cache is a convenience: when storage fails, the app only starts without last values.

export async function saveFrames(frames: LiveFrame[]) {
  const stored: z.infer<typeof storedSchema> = frames.map(({ meterId, ts, phases }) => [
    meterId,
    Date.parse(ts),
    phases.map((row) => row.gridW),
    phases.flatMap((row) => row.solarW ?? []),
  ]);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(stored)).catch(() => {});
}

export async function loadFrames(): Promise<LiveFrame[]> {
  try {
    const stored = storedSchema.parse(
      JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]'),
    );
    return stored.map(([meterId, atMs, grid, solar]) => toFrame(meterId, atMs, { grid, solar }));
  } catch {
    return [];
  }
}
