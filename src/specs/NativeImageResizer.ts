import type { CodegenTypes, TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Writes an upright JPEG, without metadata, whose long side is at most `maxSidePx`. Both paths
   * are absolute. Rejects when the source cannot be decoded or the output cannot be written.
   */
  resizeImage(sourcePath: string, outputPath: string, maxSidePx: CodegenTypes.Int32): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeImageResizer');
