import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { ArchiveOptions } from '../../actions/backup/progress';
import { Button } from '../../components/Button';
import { useOverlays } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { useDialogs } from '../../components/overlays/useDialogs';
import { ProgressBar } from '../../components/ProgressBar';
import { ArchiveError } from '../../domain/archive/ArchiveError';
import { useLocale } from '../../i18n/useLocale';

type TaskName = 'export' | 'inspect' | 'import';
type ProgressStore = StoreApi<{ fraction: number | null }>;

/** Resolves to null when the user cancels the operation or has been shown its error. */
type RunArchiveTask = <Result>(
  name: TaskName,
  operation: (options: ArchiveOptions) => Promise<Result>,
) => Promise<{ result: Result } | null>;

function ProgressSheet({
  title,
  progress,
  onCancel,
}: {
  title: string;
  progress: ProgressStore;
  onCancel: () => void;
}): ReactNode {
  const { t } = useLocale();
  const { fraction } = useStore(progress);
  return (
    <Sheet
      align="center"
      icon={Archive}
      tone="link"
      title={title}
      message={t('backup.keepOpen')}
      onDismiss={onCancel}
    >
      <ProgressBar accessibilityLabel={title} fraction={fraction} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}

/** Returns the function that runs a long operation under a sheet with progress and Cancel. */
export function useArchiveTask(): RunArchiveTask {
  const { t } = useLocale();
  const { openOverlay } = useOverlays();
  const { askQuestion } = useDialogs();

  async function showError(name: TaskName, error: unknown): Promise<void> {
    if (!(error instanceof ArchiveError)) console.warn(error);
    const cause = t(`backup.error.${error instanceof ArchiveError ? error.code : 'unknown'}`);
    await askQuestion({
      icon: TriangleAlert,
      tone: 'warning',
      title: t(name === 'export' ? 'backup.export.failed' : 'backup.import.failed'),
      message: `${cause} ${t('backup.nothingChanged')}`,
      answers: [],
      dismissLabel: t('common.close'),
    });
  }

  return async (name, operation) => {
    const controller = new AbortController();
    const progress: ProgressStore = createStore<{ fraction: number | null }>(() => ({
      fraction: null,
    }));
    const running = operation({
      signal: controller.signal,
      onProgress: (fraction) => progress.setState({ fraction }),
    });

    const hasSettled = await openOverlay<true>((close) => {
      void Promise.allSettled([running]).then(() => close(true));
      return (
        <ProgressSheet title={t(`backup.progress.${name}`)} progress={progress} onCancel={close} />
      );
    });
    if (!hasSettled) controller.abort();

    try {
      return { result: await running };
    } catch (error) {
      if (hasSettled) await showError(name, error);
      return null;
    }
  };
}
