import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { MAX_NOTE_LENGTH, type QuestionReference } from '@certame/contract';

import { sanitizeText } from '../../domain/sanitizeText';
import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useLeaveConfirmation } from '../useLeaveConfirmation';

const NOTE_FORM_SCHEMA = object({ text: string().trim().required().max(MAX_NOTE_LENGTH) });

/** `storedText` fills the field at mount only, so a sync never overwrites what is being typed. */
export function useNoteForm(question: QuestionReference, storedText: string) {
  const { t } = useTranslation();
  const { notes } = useUserData();
  const { mutate: saveText, error: saveError } = useMutation({
    mutationFn: (text: string) => notes.saveNote(question, text),
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(NOTE_FORM_SCHEMA),
    defaultValues: { text: storedText },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const typedText = sanitizeText(field.value);
  const hasUnsavedText = fieldState.isDirty && typedText !== '' && typedText !== storedText;
  const { dialogProps, leaveScreen } = useLeaveConfirmation(hasUnsavedText);

  // The system may end the process at any time once the app has left the foreground.
  const saveUnsavedText = useEffectEvent(() => {
    if (hasUnsavedText) saveText(typedText);
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') saveUnsavedText();
    });
    return () => subscription.remove();
  }, []);

  function finishEditing(): void {
    showToast(t('notes.saved'));
    leaveScreen();
  }

  const submitForm = handleSubmit(({ text }) => saveText(text, { onSuccess: finishEditing }));

  return {
    text: field.value,
    setText: field.onChange,
    isTextMissing: fieldState.invalid,
    saveError,
    saveNote: () => void submitForm(),
    discardDialogProps: dialogProps,
    leaveScreen,
  };
}
