import { EventEmitter } from 'node:events';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** The players that are mounted now. */
export const activePlayers = new Set<FakeVideoPlayer>();

class FakeVideoPlayer {
  playing = false;
  muted = false;
  currentTime = 0;
  status = 'readyToPlay';
  private events = new EventEmitter();

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  play() {
    this.playing = true;
    this.events.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.events.emit('playingChange', { isPlaying: false });
  }
}

export function useVideoPlayer(_source, setup) {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer();
    setup?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    activePlayers.add(player);
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}

export const VideoView = View;
