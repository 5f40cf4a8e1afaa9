import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { onForeground } from '@/services/appState';
import { CLIPS } from '../clips';
import { MoveStill } from './MoveStill';

// Mixing lets her own music play on.
const SILENT_LOOP = { loop: true, muted: true, audioMixingMode: 'mixWithOthers' };

/** A move as a looping clip, over its still for as long as the clip loads. */
export function MoveClip({ paused, ...still }) {
  const player = useVideoPlayer(CLIPS[still.moveId].video, (created) =>
    Object.assign(created, SILENT_LOOP),
  );
  const ready =
    useEvent(player, 'statusChange', { status: player.status }).status === 'readyToPlay';

  useEffect(() => {
    if (!ready) return undefined;
    const follow = () => (paused ? player.pause() : player.play());
    follow();
    // The system pauses a clip while the app is away.
    return onForeground(follow);
  }, [player, ready, paused]);

  return (
    <MoveStill {...still}>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        // Android's default surface can be neither mirrored nor rounded.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
    </MoveStill>
  );
}
