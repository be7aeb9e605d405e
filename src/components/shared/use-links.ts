import { useServices } from '@/api/app-provider';
import { showErrorNotice, showNotice } from '@/components/ui';
import { t } from '@/lib/i18n';
import {
  buildDirectionsUrls,
  buildEmailUrl,
  buildPhoneUrl,
  type Destination,
} from '@/lib/links/urls';

type LinkActions = {
  copyText: (text: string) => Promise<void>;
  callPhone: (phone: string) => Promise<void>;
  sendEmail: (email: string) => Promise<void>;
  openDirections: (destination: Destination) => Promise<void>;
};

/** When no app can open a link, a notice offers to copy its text. */
export function useLinks(): LinkActions {
  const { links, clipboard } = useServices();

  async function copyText(text: string): Promise<void> {
    await clipboard.copyText(text);
    showNotice(t('links.copied'));
  }

  function offerCopy(message: string, text: string): void {
    showErrorNotice(message, { label: t('links.copy'), onPress: () => copyText(text) });
  }

  return {
    copyText,
    callPhone: (phone) =>
      links.openUrl(buildPhoneUrl(phone)).catch(() => offerCopy(t('links.noPhoneApp'), phone)),
    sendEmail: (email) =>
      links.openUrl(buildEmailUrl(email)).catch(() => offerCopy(t('links.noMailApp'), email)),
    openDirections(destination) {
      const { appUrl, webUrl } = buildDirectionsUrls(destination, links.mapsScheme);
      const text = destination.address || `${destination.lat}, ${destination.lng}`;
      return links
        .openUrl(appUrl)
        .catch(() => links.openUrl(webUrl))
        .catch(() => offerCopy(t('links.noMapsApp'), text));
    },
  };
}
