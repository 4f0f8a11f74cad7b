import type { WhatIf } from '@smart-meter/core/api/what-if';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';

interface Props {
  query: UseQueryResult<WhatIf>;
  /** About that of the result, so that little moves when it arrives. */
  height: number;
  children: (result: WhatIf) => ReactNode;
}

/** A result that fades while the next one is worked out. */
export function Trial({
  query: { data, error, refetch, isPlaceholderData },
  height,
  children,
}: Props) {
  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={height} />;
  return (
    <View aria-busy={isPlaceholderData} style={[styles.result, isPlaceholderData && styles.stale]}>
      {children(data)}
    </View>
  );
}

const styles = StyleSheet.create({ result: { gap: space.md }, stale: { opacity: 0.5 } });
