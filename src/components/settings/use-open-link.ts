import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { settingsStrings } from '@/i18n/settings';

/** A phone may have no app for a link, such as a tablet for "tel:". */
export function useOpenLink(): (url: string) => void {
  const { links } = useServices().device;
  const showToast = useToast();
  return (url) =>
    void links
      .openUrl(url)
      .catch(() => showToast({ icon: 'alert-circle', title: settingsStrings.linkFailed }));
}
