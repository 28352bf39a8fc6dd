import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import { RADII, SPACING } from '../theme/metrics';
import { createStyles } from '../theme/useTheme';
import { Button } from './Button';
import { RowGroup } from './Card';
import { TILE_SIZE } from './IconTile';
import { Message, type MessageProps } from './Message';

const SKELETON_WIDTHS = ['55%', '40%', '65%'] as const;

interface EmptyStateProps extends MessageProps {
  illustration?: ReactNode;
  /** Keeps the message above an open keyboard. */
  isAtTop?: boolean;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  isAtTop = false,
  children,
  ...message
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.emptyState, isAtTop && styles.atTop]}>
      {illustration}
      <Message {...message} />
      {children}
    </View>
  );
}

function LoadingState(): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={styles.skeleton}
    >
      <RowGroup inset="tile">
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.skeletonRow}>
            <View style={styles.skeletonTile} />
            <View style={[styles.skeletonLine, { width }]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

export interface PendingQuery {
  isError: boolean;
  refetch: () => unknown;
}

/** Stands in for the data of `query` while it loads or after it failed. */
export function QueryFallback({ query }: { query: PendingQuery }): ReactNode {
  const { t } = useLocale();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <Button isFitted label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  emptyState: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 40,
  },
  atTop: { flexGrow: 0 },
  skeleton: { paddingTop: SPACING.md },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  skeletonTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
  },
  skeletonLine: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
}));
