import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Icon } from '../../components/Icon.js';
import { Empty } from '../../components/States.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radius, size } from '../../theme/tokens.js';

export const MEDIA_ICONS = { image: 'image-outline', video: 'videocam-outline' };

// Phones have few video decoders, so only the video that was last tapped has a player.
const usePlaying = create(() => ({ videoId: null }));

/** A photo or a video, or a labelled placeholder where this device can't open `uri`. */
export function Media({ uri, type }) {
  const { t } = useTranslation('highlights');
  const [brokenUri, setBrokenUri] = useState(null);
  const Content = type === 'video' ? Video : Photo;
  return (
    <View style={styles.frame}>
      {uri && uri !== brokenUri ? (
        <Content uri={uri} onError={() => setBrokenUri(uri)} />
      ) : (
        <Empty icon={MEDIA_ICONS[type]} title={t(`types.${type}`)} hint={t('notOnThisDevice')} />
      )}
    </View>
  );
}

function Photo({ uri, onError }) {
  const { t } = useTranslation('highlights');
  return (
    <Image
      accessible
      aria-label={t('types.image')}
      source={{ uri }}
      resizeMode="contain"
      onError={onError}
      style={styles.content}
    />
  );
}

function Video(props) {
  const { t } = useTranslation('highlights');
  const videoId = useId();
  const isFocused = useIsFocused();
  const isPlaying = usePlaying((playing) => playing.videoId === videoId);

  useEffect(() => {
    if (isPlaying && !isFocused) usePlaying.setState({ videoId: null });
  }, [isPlaying, isFocused]);

  if (isPlaying) return <Player {...props} />;
  return (
    <Touchable
      label={t('play')}
      onPress={() => usePlaying.setState({ videoId })}
      style={styles.content}
    >
      <Icon name="play-circle-outline" tone="accent" size={size.row} style={styles.play} />
    </Touchable>
  );
}

function Player({ uri, onError }) {
  const player = useVideoPlayer(uri);
  const [isReady, setIsReady] = useState(player.status === 'readyToPlay');

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setIsReady(true);
    if (status === 'error') onError();
  });
  useEffect(() => {
    if (isReady) player.play();
  }, [isReady, player]);

  return <VideoView player={player} playsInline contentFit="contain" style={styles.content} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.field, backgroundColor: colors.groundBottom },
  content: { width: '100%', height: size.media },
  play: { alignSelf: 'center' },
});
