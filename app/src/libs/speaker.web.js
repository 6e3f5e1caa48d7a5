// expo-audio's player for browsers does not tell when the browser refuses to play.
export default {
  play(uri, { from, rate, onPosition, onFinish, onHalt, onError }) {
    const audio = new Audio(uri);
    Object.assign(audio, {
      currentTime: from,
      playbackRate: rate,
      ontimeupdate: () => onPosition(audio.currentTime),
      onended: onFinish,
      onpause: () => audio.ended || onHalt(),
      onerror: () => onError(audio.error),
    });
    audio.play().catch(onError);

    return {
      seek: (seconds) => (audio.currentTime = seconds),
      setRate: (value) => (audio.playbackRate = value),
      stop() {
        // Without its source, a headset's play key cannot start it again.
        audio.removeAttribute("src");
        audio.load();
      },
    };
  },
};
