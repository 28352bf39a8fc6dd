import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface MessageProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

/** A centred heading with its explanation, for a sheet or a whole screen. */
export function Message({ title, message, icon, tone = 'neutral' }: MessageProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} size={56} />
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'stretch',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  tile: { alignSelf: 'center', marginBottom: SPACING.sm },
});
