import { useEffect, useState } from 'react';
import type { PlayerEvent } from '@/services/grow/playerPage';
import { useIsOnline } from '../app/useIsOnline';

const LOAD_TIMEOUT_MS = 20_000;

export type PlayerStatus = PlayerEvent | 'loading' | 'offline';

interface PlayerStatusControls {
  status: PlayerStatus;
  handleEvent: (event: PlayerEvent) => void;
  retry: () => void;
}

export function usePlayerStatus(isActive: boolean): PlayerStatusControls {
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<PlayerEvent | 'loading'>('loading');

  useEffect(() => {
    if (status !== 'loading' || !isOnline || !isActive) return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isOnline, isActive]);

  // A player that failed to load tries again after a reconnect, and when it comes into view.
  useEffect(() => {
    if (isOnline && isActive) setStatus((current) => (current === 'failed' ? 'loading' : current));
  }, [isOnline, isActive]);

  return {
    // A player that is ready stays mounted offline, because it may have buffered the video.
    status: isOnline || status === 'ready' ? status : 'offline',
    // YouTube can report `ready` after the error of a removed video.
    handleEvent: (event) => setStatus((current) => (current === 'unplayable' ? current : event)),
    retry: () => setStatus('loading'),
  };
}
