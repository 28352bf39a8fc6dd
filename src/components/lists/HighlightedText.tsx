import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { splitByMatches } from '../../domain/search';
import { useTheme } from '../../theme/useTheme';
import { Text, type TextProps } from '../Text';

interface HighlightedTextProps extends TextProps {
  /** Normalized search terms. */
  terms: readonly string[];
  children: string;
}

export function HighlightedText({ terms, children, ...props }: HighlightedTextProps): ReactNode {
  const { colors, tints } = useTheme();
  if (terms.length === 0) return <Text {...props}>{children}</Text>;
  return (
    <Text {...props}>
      {splitByMatches(children, terms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={{ color: colors.link, backgroundColor: tints.link }}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
