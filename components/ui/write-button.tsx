import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError } from '@/lib/api/errors';
import { cn } from '@/lib/cn';
import { Button, type ButtonProps } from './button';
import { InlineError } from './notice';
import { Text } from './text';

export interface MutationState {
  isPending: boolean;
  error: Error | null;
}

/** A button that writes: disabled with a message while offline, busy while sending, with its error above it. */
export function WriteButton({
  mutation,
  className,
  ...props
}: ButtonProps & { mutation?: MutationState }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className={cn('gap-2', className)}>
      {mutation?.error && <InlineError message={describeError(mutation.error)} />}
      <Button {...props} isDisabled={props.isDisabled || !isOnline} isLoading={mutation?.isPending} />
      {!isOnline && (
        <Text variant="small" className="text-center">
          {t('common.offline.writeDisabled')}
        </Text>
      )}
    </View>
  );
}
