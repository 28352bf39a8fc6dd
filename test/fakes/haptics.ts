import type { Haptics } from '../../src/services/system';

export function createFakeHaptics(): Haptics & { successCount: number } {
  const haptics = {
    successCount: 0,
    signalSuccess() {
      haptics.successCount += 1;
    },
  };
  return haptics;
}
