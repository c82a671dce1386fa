import { cleanLine } from '@basketball/functions/domain/text.js';
import { MINUTE } from '@basketball/functions/domain/time.js';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { accountStore } from '../../lib/accountStore.js';
import { reasonOf } from '../../lib/errors.js';
import { outboxFor } from '../../lib/outbox.js';
import { request } from '../../lib/request.js';
import { myId } from '../../lib/session.js';
import { showToast } from '../../lib/toast.js';
import { MediaStore } from '../../services/MediaStore.js';
import { createHighlight, deleteHighlight } from './api.js';

const UPLOAD_PATIENCE = 10 * MINUTE;
const POSTING = { mutationKey: ['postHighlight'] };
const BLANK = { id: null, file: null, caption: '', mediaUrl: null, failure: null };

/** The post that you are writing. It stays on the device until it is posted or discarded. */
export const useDraft = accountStore('highlightDraft', BLANK);

// A post whose reply was lost may be up, so it is taken down as soon as there is a signal.
const abandoned = outboxFor('abandonedHighlight', ({ payload }) => deleteHighlight(payload));

function replaceDraft(fields) {
  const { id, mediaUrl } = useDraft.getState();
  useDraft.setState({ ...BLANK, ...fields });
  if (mediaUrl) abandoned.enqueue({ id, payload: { id, mediaUrl } });
}

export const setDraftCaption = (caption) => useDraft.setState({ caption, failure: null });
export const setDraftFile = (file) =>
  replaceDraft({ id: randomUUID(), file, caption: useDraft.getState().caption });
export const discardDraft = () => replaceDraft();

async function postDraft() {
  const { id, file, caption, mediaUrl: uploadedUrl } = useDraft.getState();
  const ownerId = myId();
  // An upload can outlast its draft, or its account.
  const update = (fields) => useDraft.setState((draft) => (draft.id === id ? fields : draft));

  try {
    const mediaUrl = uploadedUrl ?? (await request(() => MediaStore.upload(file), UPLOAD_PATIENCE));
    update({ mediaUrl });
    await createHighlight(id, {
      ownerId,
      mediaUrl,
      mediaType: file.type,
      caption: cleanLine(caption),
    });
    update(BLANK);
  } catch (error) {
    update({ failure: { details: { reason: reasonOf(error) } } });
    throw error;
  }
}

export function usePostDraft() {
  const { mutate } = useMutation({
    ...POSTING,
    mutationFn: postDraft,
    onSuccess: () => showToast(i18next.t('highlights:posted')),
  });
  return {
    post: (onSuccess) => mutate(null, { onSuccess }),
    isPosting: useIsMutating(POSTING) > 0,
  };
}
