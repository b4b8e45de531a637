import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePlaybackStatus } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { commonStrings } from '@/i18n/common';
import { playerStrings } from '@/i18n/player';
import type { Stop } from '@/types/catalog';

export function PlaybackNotices({ stop }: { stop: Stop }) {
  const { transport } = useServices().playback;
  const hasFailed = usePlaybackStatus() === 'failed';
  useAnnouncement(hasFailed ? playerStrings.failed : null);

  return (
    <>
      {stop.mediaType === 'video' && (
        <Notice icon="headset" message={playerStrings.earphonesNotice} />
      )}
      {hasFailed && (
        <Notice icon="alert-circle-outline" tone="error" message={playerStrings.failed}>
          <Button
            label={commonStrings.tryAgain}
            variant="outline"
            onPress={() => transport.play()}
          />
        </Notice>
      )}
    </>
  );
}
