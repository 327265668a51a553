import {
  type ReactElement,
  useEffect,
  useReducer,
  useRef,
  useState,
} from 'react';

import { SCENARIO_NAMES } from '../../scenarios/loadScenario';
import { parsePreviewOptions, setUrlParameters } from '../previewOptions';
import { Buttons, Section, Select } from './controls';
import { FakeControls } from './FakeControls';

const REFRESH_INTERVAL_MS = 500;

const PHONE_SIZES = {
  '390 × 844': { width: 390, height: 844 },
  '320 × 568': { width: 320, height: 568 },
  '430 × 932': { width: 430, height: 932 },
};
type PhoneSize = keyof typeof PHONE_SIZES;

export function Panel({ initialUrl }: { initialUrl: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phoneSize, setPhoneSize] = useState<PhoneSize>('390 × 844');
  // The fakes are mutable objects in another window, so the panel polls them.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const frameWindow = frameRef.current?.contentWindow;
  const options = parsePreviewOptions(window.location.search);

  const restartApp = (launchParameters: Record<string, string> = {}): void => {
    const search = new URLSearchParams({
      ...Object.fromEntries(new URLSearchParams(window.location.search)),
      ...launchParameters,
    });
    frameWindow?.location.replace(`${window.location.pathname}?${search}`);
  };

  const changeOption = (key: string, value: string): void => {
    setUrlParameters({ [key]: value });
    restartApp();
  };

  return (
    <main>
      <iframe
        ref={frameRef}
        title="Farthing"
        src={initialUrl}
        {...PHONE_SIZES[phoneSize]}
      />
      <aside onClick={refresh} onChange={refresh}>
        <h1>Farthing preview</h1>
        <Section title="Replace the data with">
          <Buttons
            actions={Object.fromEntries(
              SCENARIO_NAMES.map(scenario => [
                scenario,
                () => restartApp({ scenario }),
              ]),
            )}
          />
        </Section>
        <Section title="Device">
          <Select<PhoneSize>
            label="Size"
            options={Object.keys(PHONE_SIZES) as PhoneSize[]}
            value={phoneSize}
            onChange={setPhoneSize}
          />
          <Select
            label="Theme"
            options={['system', 'light', 'dark']}
            value={options.theme ?? 'system'}
            onChange={theme =>
              changeOption('theme', theme === 'system' ? '' : theme)
            }
          />
          <Select
            label="Text scale"
            options={['1', '1.35', '2']}
            value={String(options.textScale)}
            onChange={textScale => changeOption('textScale', textScale)}
          />
          <Buttons actions={{ 'Restart the app': () => restartApp() }} />
        </Section>
        {frameWindow?.fakes && <FakeControls fakes={frameWindow.fakes} />}
      </aside>
    </main>
  );
}
