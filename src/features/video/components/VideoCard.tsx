import { useIsOnline } from '@/context/NetworkContext';
import type { Gradient } from '@/constants/colors';
import { OnlineVideoCard } from './OnlineVideoCard';
import { VideoNotice } from './VideoNotice';

interface Props {
  videoId: string;
  /** Shown until the thumbnail loads, and if it fails to. */
  gradient: Gradient;
}

export function VideoCard({ videoId, gradient }: Props) {
  const isOnline = useIsOnline();
  if (!isOnline) return <VideoNotice message="Video needs internet" />;
  return <OnlineVideoCard key={videoId} videoId={videoId} gradient={gradient} />;
}
