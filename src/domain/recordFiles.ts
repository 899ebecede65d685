import type { SessionContent } from './record';

import { formatSheetName, getSheet } from './sheets';

/** The server refuses a larger file. */
export const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;

export interface RecordFile {
  hash: string;
  /** Names the file for a reader, such as "Stage 2 raw photo". */
  label: string;
}

/** Returns each file that `session` references, once. */
export function listRecordFiles(session: SessionContent): RecordFile[] {
  const files: RecordFile[] = [
    ...session.targetImages.flatMap((target) => {
      const sheetName = formatSheetName(getSheet(session.course, target));
      return [
        { hash: target.rawHash, label: `${sheetName} raw photo` },
        { hash: target.annotatedHash, label: `${sheetName} scored image` },
      ];
    }),
    ...session.interruptions.flatMap(({ photoHash, stageOrder }) =>
      photoHash ? { hash: photoHash, label: `Stage ${stageOrder} interruption photo` } : [],
    ),
    ...session.signatures.map(({ pngHash, signer }) => ({
      hash: pngHash,
      label: signer === 'guard' ? 'Guard signature' : 'Trainer signature',
    })),
  ];
  return files.filter((file, index) => files.findIndex(({ hash }) => hash === file.hash) === index);
}
