import { MEDIA_LIMIT } from '@basketball/functions/domain/highlights.js';
import { MAX_LENGTH } from '@basketball/functions/domain/limits.js';
import { cleanLine } from '@basketball/functions/domain/text.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorNotice } from '../../components/Notice.js';
import { LinkRow } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Caption } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { lengthError } from '../../lib/lineRules.js';
import { pickMedia } from '../../lib/pickMedia.js';
import { setDraftCaption, setDraftFile, useDraft, usePostDraft } from './draft.js';
import { Media } from './Media.js';

const PHOTO_WIDTH = 1600;
// Android's camera opens for either photos or videos, never both.
const SOURCES = {
  record: { icon: 'videocam-outline', source: 'camera', mediaTypes: ['videos'] },
  photograph: { icon: 'camera-outline', source: 'camera', mediaTypes: ['images'] },
  library: { icon: 'images-outline', source: 'library', mediaTypes: ['images', 'videos'] },
};

export function PostHighlightScreen({ navigation }) {
  const { t } = useTranslation('highlights');
  const { file, caption, failure } = useDraft();
  const { post, isPosting } = usePostDraft();
  const captionError = lengthError(cleanLine(caption), MAX_LENGTH.caption);
  const pick = useMutation({
    mutationFn: (options) => pickMedia({ ...options, maxWidth: PHOTO_WIDTH }),
    onSuccess: (picked) => picked && setDraftFile(picked),
  });

  function submit() {
    pick.reset();
    post(() => navigation.goBack());
  }

  return (
    <Screen
      title={t('compose')}
      footer={
        <>
          <ErrorNotice error={pick.error ?? failure} />
          <Button
            kind="primary"
            label={t(failure ? 'draft.retry' : 'post')}
            disabled={!file || Boolean(captionError)}
            busy={isPosting}
            onPress={submit}
          />
        </>
      }
    >
      {file && (
        <>
          <Media key={file.uri} uri={file.uri} type={file.type} />
          <TextField
            multiline
            label={t('caption')}
            editable={!isPosting}
            error={captionError}
            value={caption}
            onChangeText={setDraftCaption}
          />
        </>
      )}
      <Card>
        <Caption>{t('limits', MEDIA_LIMIT)}</Caption>
        <Stack gap="none">
          {Object.entries(SOURCES).map(([name, { icon, ...options }]) => (
            <LinkRow
              key={name}
              icon={icon}
              title={t(`sources.${name}`)}
              disabled={isPosting}
              onPress={() => pick.mutate(options)}
            />
          ))}
        </Stack>
      </Card>
    </Screen>
  );
}
