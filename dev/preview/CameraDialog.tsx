import type { TargetOptions } from '../targets/generateTarget';

import { useState, useSyncExternalStore } from 'react';

import { photoRequest } from './services/camera';

const MAX_SEED = 1_000_000;

function createSheetOptions(options: Omit<TargetOptions, 'seed'>): TargetOptions {
  return { seed: Math.floor(Math.random() * MAX_SEED), ...options };
}

async function fetchPhoto(url: string): Promise<Blob> {
  const response = await fetch(url);
  return new Blob([await response.blob()], { type: 'image/jpeg' });
}

/** Stands in for the system camera. */
export function CameraDialog() {
  const request = useSyncExternalStore(photoRequest.subscribe, photoRequest.getValue);
  const [hitCount, setHitCount] = useState(10);
  const [lastSheet, setLastSheet] = useState<TargetOptions | null>(null);
  if (!request) return null;

  async function photographSheet(options: TargetOptions): Promise<void> {
    setLastSheet(options);
    const query = new URLSearchParams({ options: JSON.stringify(options) });
    request?.resolve(await fetchPhoto(`/device/target-photo?${query}`));
  }

  return (
    <div aria-label="Camera" className="camera" role="dialog">
      <h2>Preview camera</h2>
      <label>
        New holes
        <input
          min={0}
          onChange={({ target }) => setHitCount(Number(target.value))}
          type="number"
          value={hitCount}
        />
      </label>
      <button
        onClick={() => photographSheet(createSheetOptions({ targetType: 'silhouette', hitCount }))}
      >
        Clean silhouette
      </button>
      <button
        onClick={() =>
          photographSheet(
            createSheetOptions({ targetType: 'silhouette', hitCount, difficulty: 'field' }),
          )
        }
      >
        Worn, tilted silhouette
      </button>
      <button
        onClick={() => photographSheet(createSheetOptions({ targetType: 'bullseye', hitCount }))}
      >
        Clean bullseye
      </button>
      {lastSheet && (
        <button
          onClick={() =>
            photographSheet({
              ...lastSheet,
              hitCount: (lastSheet.hitCount ?? 0) + hitCount,
              cameraSeed: (lastSheet.cameraSeed ?? 0) + 1,
            })
          }
        >
          The last sheet, shot again
        </button>
      )}
      <button onClick={async () => request.resolve(await fetchPhoto('/device/blank-photo'))}>
        Blank photo
      </button>
      <label>
        Photo from disk
        <input
          accept="image/jpeg,image/png"
          onChange={({ target }) => request.resolve(target.files?.[0] ?? null)}
          type="file"
        />
      </label>
      <button onClick={() => request.resolve(null)}>Close camera</button>
    </div>
  );
}
