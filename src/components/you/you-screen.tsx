import { DownloadsRow } from '@/components/downloads/downloads-row';
import { ScrollScreen } from '@/components/navigation/screen';
import { ListGroup } from '@/components/ui/list-row';
import { commonStrings } from '@/i18n/common';

export function YouScreen() {
  return (
    <ScrollScreen title={commonStrings.tabs.you}>
      <ListGroup>
        <DownloadsRow />
      </ListGroup>
    </ScrollScreen>
  );
}
