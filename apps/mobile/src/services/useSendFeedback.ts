import { useStrings } from '../locales/LocaleContext';
import type { UrlOpener } from './Device';
import { useServices } from './ServicesContext';

async function tryOpenUrl(urlOpener: UrlOpener, url: string): Promise<boolean> {
  try {
    if (!(await urlOpener.canOpenURL(url))) return false;
    await urlOpener.openURL(url);
    return true;
  } catch {
    return false;
  }
}

/** Returns a function that opens the mail composer, with the character prefilled if `charId` is given. */
export function useSendFeedback(): (charId: number | undefined) => Promise<void> {
  const { device, toastStore } = useServices();
  const { feedback } = useStrings();
  return async (charId) => {
    const characterLines = charId === undefined ? [] : [feedback.character(String.fromCodePoint(charId), charId)];
    const body = [...characterLines, feedback.version(device.appVersion), '', ''].join('\r\n');
    const url = `mailto:${device.feedbackRecipient}?subject=${encodeURIComponent(feedback.subject)}&body=${encodeURIComponent(body)}`;
    if (!(await tryOpenUrl(device.urlOpener, url)))
      toastStore.show({ getMessage: (strings) => strings.notices.noMailApp });
  };
}
