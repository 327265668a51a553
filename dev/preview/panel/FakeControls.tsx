import Big from 'big.js';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { DEEP_LINK_URLS } from '../../../src/config/deepLinkUrls';
import { PRICE_KINDS } from '../../../src/domain/price';
import { DAY_MS, MINUTE_MS } from '../../durations';
import { BILLING_MODES } from '../../fakeBilling';
import { FAKE_PRICES_GBP, PRICE_SOURCE_MODES } from '../../fakePriceSource';
import type { FakeServices } from '../../fakeServices';
import { setUrlParameters } from '../previewOptions';
import { Buttons, Section, Select } from './controls';

interface ControlsProps {
  fakes: FakeServices;
}

export function FakeControls({ fakes }: ControlsProps): ReactElement {
  return (
    <>
      <ClockControls fakes={fakes} />
      <PriceControls fakes={fakes} />
      <BillingControls fakes={fakes} />
      <AuthenticationControls fakes={fakes} />
      <Section title="Deep links">
        <Buttons
          actions={Object.fromEntries(
            Object.values(DEEP_LINK_URLS).map(url => [
              url.replace('farthing://', ''),
              () => fakes.deepLinks.openUrl(url),
            ]),
          )}
        />
      </Section>
      <Section title="Widget summary">
        <code>{fakes.widgetPublisher.summaryJson ?? 'None'}</code>
      </Section>
    </>
  );
}

function ClockControls({ fakes }: ControlsProps): ReactElement {
  const { appLifecycle, clock } = fakes;
  const runInBackground = (changeClock: () => void): void => {
    appLifecycle.setState('background');
    changeClock();
    setUrlParameters({ now: clock.now().toISOString() });
    appLifecycle.setState('active');
  };
  const advanceClock = (durationMs: number): void =>
    runInBackground(() => clock.advance(durationMs));

  return (
    <Section title="Clock and lifecycle">
      <label>
        Now
        <input
          type="datetime-local"
          value={dayjs(clock.now().getTime()).format('YYYY-MM-DDTHH:mm')}
          onChange={({ target: { value } }) =>
            value && runInBackground(() => clock.setNow(value))
          }
        />
      </label>
      <Buttons
        actions={{
          Inactive: () => appLifecycle.setState('inactive'),
          Background: () => appLifecycle.setState('background'),
          Foreground: () => appLifecycle.setState('active'),
        }}
      />
      <p>Leave the app and return after</p>
      <Buttons
        actions={{
          '2 min': () => advanceClock(2 * MINUTE_MS),
          '20 min': () => advanceClock(20 * MINUTE_MS),
          '1 day': () => advanceClock(DAY_MS),
          '31 days': () => advanceClock(31 * DAY_MS),
        }}
      />
    </Section>
  );
}

function PriceControls({ fakes }: ControlsProps): ReactElement {
  const { connectivity, priceSource } = fakes;
  const scalePrices = (factor: number): void => {
    for (const kind of PRICE_KINDS) {
      for (const [ticker, price] of Object.entries(FAKE_PRICES_GBP[kind])) {
        const priceGbp = Big(price).times(factor).toFixed();
        priceSource.setPrice({ ticker, kind, priceGbp });
      }
    }
  };

  return (
    <Section title="Prices">
      <Select
        label="Connection"
        options={['online', 'offline']}
        value={connectivity.isConnected ? 'online' : 'offline'}
        onChange={value => connectivity.setConnected(value === 'online')}
      />
      <Select
        label="Price source"
        options={PRICE_SOURCE_MODES}
        value={priceSource.mode}
        onChange={mode => Object.assign(priceSource, { mode })}
      />
      <Buttons
        actions={{
          '−10%': () => scalePrices(0.9),
          '+10%': () => scalePrices(1.1),
          '×100': () => scalePrices(100),
          Reset: () => scalePrices(1),
        }}
      />
    </Section>
  );
}

function BillingControls({ fakes: { billing } }: ControlsProps): ReactElement {
  return (
    <Section title="Billing">
      <Select
        label="Store response"
        options={BILLING_MODES}
        value={billing.mode}
        onChange={mode => Object.assign(billing, { mode })}
      />
      <p>Entitlement: {billing.entitlement.status}</p>
      <Buttons
        actions={{
          Approve: billing.approvePurchase,
          Decline: billing.declinePurchase,
          Refund: billing.refund,
        }}
      />
    </Section>
  );
}

function AuthenticationControls({
  fakes: { authentication },
}: ControlsProps): ReactElement {
  return (
    <Section title="Biometrics">
      <Select
        label="Method"
        options={[
          'faceId',
          'touchId',
          'biometrics',
          'passcode',
          'none',
          'error',
        ]}
        value={authentication.method}
        onChange={method => Object.assign(authentication, { method })}
      />
      <Select
        label="Prompt result"
        options={['success', 'cancelled', 'failed', 'lockedOut']}
        value={authentication.result}
        onChange={result => Object.assign(authentication, { result })}
      />
    </Section>
  );
}
