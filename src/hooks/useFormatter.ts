import { type Formatter, getFormatter } from '../domain/formatter';
import { useAppSelector } from '../store/hooks';

export function useFormatter(): Formatter {
  return getFormatter(useAppSelector(state => state.settings.privacyMode));
}
