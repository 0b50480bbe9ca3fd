import IconButton from '../../components/common/IconButton';

export default function PlayButton({audio, ...props}) {
  return (
    <IconButton
      variant="gradient"
      icon={audio.isPlaying ? 'pause' : 'play'}
      label={audio.isPlaying ? 'Pause' : 'Play'}
      onPress={audio.isPlaying ? audio.pause : audio.play}
      {...props}
    />
  );
}
