import {VideoView} from 'expo-video';

/** The picture of `playback`, by default without the platform's controls. */
export function VideoSurface({playback, ...videoProps}) {
  return (
    <VideoView
      player={playback.player}
      nativeControls={false}
      // Android's default SurfaceView ignores transforms and clipping.
      surfaceType="textureView"
      // iOS would put its Live Text button on a paused frame that shows a jersey number.
      allowsVideoFrameAnalysis={false}
      playsInline
      {...videoProps}
    />
  );
}
