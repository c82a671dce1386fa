import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { describeError } from '../../lib/errors.js';

/** The form behind ProfileFields. A refusal that names one of its fields shows beside that field. */
export function useProfileForm({ defaultValues, save }) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues });
  const isAboutField = (error) => error?.details?.field in defaultValues;

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: save,
    onError: (refusal) =>
      isAboutField(refusal) &&
      setError(refusal.details.field, { message: describeError(refusal) }, { shouldFocus: true }),
  });

  return {
    control,
    submit: handleSubmit((values) => mutate(values)),
    isEdited: formState.isDirty,
    isSaving: isPending,
    isSaved: isSuccess,
    error: isAboutField(error) ? null : error,
  };
}
