import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { t } from '@/lib/i18n';

import { Button } from '../button';
import { Text } from '../text';
import { DOUBLE_TAP_INTERVAL_MS, TouchBlocker } from './touch-blocker';
import { useBackHandler } from './use-back-handler';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type DialogProps = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

const FADE_DURATION_MS = 120;

const ConfirmationContext = createContext<RequestConfirmation | undefined>(undefined);

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: DialogProps): ReactNode {
  const cancelDialog = (): void => onAnswer(false);
  useBackHandler(true, cancelDialog);
  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <View className="flex-1 items-center justify-center bg-scrim/60 px-6 py-12">
        <Pressable aria-hidden onPress={cancelDialog} style={StyleSheet.absoluteFill} />
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={cancelDialog}
          className="max-h-full w-full max-w-sm rounded-3xl border border-border bg-surface"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="muted-foreground" className="pb-3">
              {message}
            </Text>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={cancelDialog}
            />
          </ScrollView>
        </View>
      </View>
    </Animated.View>
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogProps, setDialogProps] = useState<DialogProps>();
  const [isJustClosed, setIsJustClosed] = useState(false);

  useEffect(() => {
    if (!isJustClosed) return undefined;
    const timer = setTimeout(() => setIsJustClosed(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isJustClosed]);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function onAnswer(isConfirmed: boolean): void {
        setDialogProps(undefined);
        setIsJustClosed(true);
        resolve(isConfirmed);
      }
      setDialogProps({ ...confirmation, onAnswer });
    });
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      <View aria-hidden={dialogProps !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialogProps && <ConfirmationDialog {...dialogProps} />}
      {isJustClosed && <TouchBlocker />}
    </ConfirmationContext>
  );
}

/** Returns a function that shows the dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmationContext);
  if (!requestConfirmation)
    throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  return requestConfirmation;
}
