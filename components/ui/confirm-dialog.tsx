import * as AlertDialog from '@rn-primitives/alert-dialog';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Text } from './text';
import { type MutationState, WriteButton } from './write-button';

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonProps['variant'];
  /** Given when confirming writes to the server. The dialog stays open to show its error. */
  mutation?: MutationState;
  onConfirm(): void;
  onClose(): void;
}

/** Open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  variant = 'destructive',
  mutation,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const confirmProps = { label: confirmLabel, variant, onPress: onConfirm };
  useEffect(() => Keyboard.dismiss(), []);

  return (
    // Positioned out of the flow, so that mounting it adds no gap to its parent.
    <AlertDialog.Root open onOpenChange={(isOpen) => !isOpen && onClose()} style={{ position: 'absolute' }}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay accessibilityViewIsModal style={StyleSheet.absoluteFill}>
          <ScrollView
            className="bg-scrim/60"
            contentContainerClassName="grow justify-center px-6 py-14"
            keyboardShouldPersistTaps="handled"
          >
            <AlertDialog.Content>
              <Card className="w-full max-w-sm self-center p-5">
                <AlertDialog.Title>
                  <Text variant="section">{title}</Text>
                </AlertDialog.Title>
                <AlertDialog.Description>
                  <Text tone="secondary">{description}</Text>
                </AlertDialog.Description>
                {mutation ? (
                  <WriteButton mutation={mutation} {...confirmProps} />
                ) : (
                  <Button {...confirmProps} />
                )}
                <Button variant="outline" label={cancelLabel ?? t('common.goBack')} onPress={onClose} />
              </Card>
            </AlertDialog.Content>
          </ScrollView>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

export function DiscardChangesDialog(props: Pick<ConfirmDialogProps, 'onConfirm' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.unsaved.title')}
      description={t('common.unsaved.description')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
      {...props}
    />
  );
}
