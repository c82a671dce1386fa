import { gameProblems } from '@basketball/functions/domain/games.js';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { gameOf } from '../drafts.js';
import { keepDraft, resumeDraft } from '../draftStore.js';
import { formErrors } from '../formErrors.js';

function resolver(draft) {
  const now = Date.now();
  const game = gameOf(draft, now);
  return { values: game, errors: formErrors(gameProblems(game, now)) };
}

/** The Log game form: checked by the server's own rules, and kept on the device as it is typed. */
export function useGameForm() {
  const { params } = useRoute();
  const [defaultValues] = useState(() => resumeDraft(params?.correctionOf));
  const form = useForm({ defaultValues, resolver });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          keepDraft(values);
          // One field can settle another's error, as the mode does a team's.
          if (isSubmitted) trigger();
        },
      }),
    [subscribe, trigger, isSubmitted],
  );
  return form;
}
