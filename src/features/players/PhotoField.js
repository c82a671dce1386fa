import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Inline, Stack } from '../../components/Stack.js';
import { pickMedia } from '../../lib/pickMedia.js';
import { size } from '../../theme/tokens.js';

const PHOTO = { source: 'library', mediaTypes: ['images'], maxWidth: 512 };

/** `value` is a newly picked file, null for no photo, or undefined to keep `photoUrl`. */
export function PhotoField({ name, photoUrl, value, onChange }) {
  const { t } = useTranslation('players');
  const pick = useMutation({
    mutationFn: () => pickMedia(PHOTO),
    onSuccess: (file) => file && onChange(file),
  });
  const keptUrl = value === undefined ? photoUrl : null;
  const hasPhoto = Boolean(value || keptUrl);

  return (
    <Stack>
      <Inline gap="lg" wrap>
        <Avatar ringed name={name} photoUrl={keptUrl} uri={value?.uri} size={size.avatarLarge} />
        <Button
          kind="link"
          label={t(hasPhoto ? 'changePhoto' : 'addPhoto')}
          onPress={() => pick.mutate()}
        />
        {hasPhoto && <Button kind="link" label={t('removePhoto')} onPress={() => onChange(null)} />}
      </Inline>
      <ErrorNotice error={pick.error} />
    </Stack>
  );
}
