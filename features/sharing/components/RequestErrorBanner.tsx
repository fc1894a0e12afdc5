import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { describeRequestError, isOfflineError } from '@/services/api/apiErrors';
import { Banner } from '@/shared/components/Banner';

interface RequestErrorBannerProps {
  error: unknown;
  onRetry(): void;
  style?: StyleProp<ViewStyle>;
}

/** For a failed request whose screen still has something to show. */
export function RequestErrorBanner({
  error,
  onRetry,
  style,
}: RequestErrorBannerProps): ReactElement {
  return (
    <Banner
      icon={isOfflineError(error) ? 'cloud-off' : 'alert-circle'}
      message={describeRequestError(error)}
      action={{ label: 'Retry', onPress: onRetry }}
      style={style}
    />
  );
}
