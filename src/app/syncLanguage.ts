import { i18n } from '@/shared/i18n/i18n';
import { selectLanguage } from '@/store/settingsSlice';
import type { AppStore } from '@/store/store';

/** Keeps i18next on the language in the store's settings. Returns the function that unsubscribes. */
export function syncLanguage(store: AppStore): () => void {
  function applyLanguage() {
    const language = selectLanguage(store.getState());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }
  applyLanguage();
  return store.subscribe(applyLanguage);
}
