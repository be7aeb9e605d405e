import { type ReactNode, useRef } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';

import { Button } from '../button';
import { attemptWrite } from '../overlays/attempt-write';
import { showNotice } from '../overlays/notice';
import { type Deletion, useDeletion } from '../overlays/use-deletion';
import { Text } from '../text';
import { navigateBack } from './navigate-back';
import { Screen, ScreenFooter, ScreenHeader } from './screen';
import { useDiscardGuard } from './use-discard-guard';

export type FormOutcome = 'saved' | 'deleted';

type FormScreenProps<Values extends FieldValues, Output extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  /** Resolves false to stay on the form without saving. */
  confirmSave?: (output: Output) => Promise<boolean>;
  /** When it throws, the form keeps its input and a notice gives the cause. */
  onSave: (output: Output) => void;
  deletion?: Deletion;
  /** Replaces the default navigation, which goes back. */
  onFinish?: (outcome: FormOutcome) => void;
  /** Adds a second save button, which calls this instead of `onFinish`. It must remount the form. */
  onAddAnother?: () => void;
  children: ReactNode;
};

/** The footer's height plus room for the focused field's error. */
const KEYBOARD_CLEARANCE = 160;

/** The save, delete and discard behavior of every form. */
export function FormScreen<Values extends FieldValues, Output extends FieldValues>(
  props: FormScreenProps<Values, Output>
): ReactNode {
  const { form, confirmSave, onSave, deletion, onAddAnother, onFinish = navigateBack } = props;
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const insets = useSafeAreaInsets();
  const runDeletion = useDeletion();
  const isFinishedRef = useRef(false);
  useDiscardGuard(isDirty, () => isFinishedRef.current);

  async function saveOutput(output: Output, onSaved: () => void): Promise<void> {
    if (confirmSave && !(await confirmSave(output))) return;
    // A second tap during the closing transition must not navigate again.
    if (isFinishedRef.current || !attemptWrite(() => onSave(output))) return;
    isFinishedRef.current = true;
    showNotice(t('common.saved'));
    onSaved();
  }

  function submitForm(onSaved: () => void): Promise<unknown> {
    return form.handleSubmit((output) => saveOutput(output, onSaved))();
  }

  async function deleteRecord(): Promise<void> {
    if (!deletion || !(await runDeletion(deletion))) return;
    isFinishedRef.current = true;
    onFinish('deleted');
  }

  return (
    <Screen>
      <ScreenHeader title={props.title} navigation="close" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3 px-4 pb-4">
          <FormProvider {...form}>{props.children}</FormProvider>
          {deletion && (
            <Button
              label={deletion.label}
              variant="destructive"
              className="mt-3"
              onPress={deleteRecord}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <View className="flex-1 gap-2">
            {isSubmitted && Object.keys(errors).length > 0 && (
              <Text variant="caption" color="error" className="text-center">
                {t('common.validation.summary')}
              </Text>
            )}
            {onAddAnother && (
              <Button
                variant="secondary"
                size="compact"
                label={t('common.saveAndAddAnother')}
                isDisabled={!isDirty}
                onPress={() => submitForm(onAddAnother)}
              />
            )}
            <Button label={props.saveLabel} onPress={() => submitForm(() => onFinish('saved'))} />
          </View>
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
