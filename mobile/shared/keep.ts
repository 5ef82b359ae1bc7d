import { t } from 'i18next';
import { notify } from './notice';

/** Runs a write to the journal, and says so if the device would not take it. */
export function tryToKeep(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    notify(t('journal.saveFailed'));
    return false;
  }
}
