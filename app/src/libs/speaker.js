import { createAudioPlayer } from "expo-audio";
import holdAudioSession from "./audioSession";
import lifecycle from "./lifecycle";

// Left to itself, a paused player ends the audio session a moment later, under a new recording too.
const OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

const END_SECONDS = 0.15;

export default {
  play(uri, { from, rate, onPosition, onFinish, onHalt, onError }) {
    const player = createAudioPlayer({ uri }, OPTIONS);
    const session = holdAudioSession({ isRecorder: false });
    // "loading", "starting", "sounding" or "stopped"
    let stage = "loading";
    let startAt = from;

    // Without the zeros, iOS may land anywhere near.
    const seekTo = (seconds) => player.seekTo(seconds, 0, 0);
    const setRate = (value) => player.setPlaybackRate(value, "high");

    async function start() {
      stage = "starting";
      await Promise.all([session.ready, seekTo(startAt)]);
      if (stage !== "stopped") player.play();
    }

    function follow({ error, isLoaded, playing, didJustFinish, currentTime, duration, ...status }) {
      if (error) return onError(new Error(error));
      if (stage === "loading") return isLoaded && start().catch(onError);
      if (didJustFinish) return onFinish();
      if (playing) stage = "sounding";
      if (stage !== "sounding") return;
      if (status.timeControlStatus !== "paused") return onPosition(currentTime);
      // iOS tells of the standstill at the end before it tells of the end.
      return duration > 0 && duration - currentTime < END_SECONDS ? onFinish() : onHalt();
    }

    setRate(rate);
    const subscription = player.addListener("playbackStatusUpdate", follow);
    const stopFollowingApp = lifecycle.subscribe((phase) => phase === "background" && onHalt());
    if (player.isLoaded) start().catch(onError);

    return {
      setRate,
      seek(seconds) {
        startAt = seconds;
        if (stage !== "loading") seekTo(seconds).catch(onError);
      },
      stop() {
        stage = "stopped";
        subscription.remove();
        stopFollowingApp();
        player.pause();
        player.remove();
        player.release();
        session.release();
      },
    };
  },
};
