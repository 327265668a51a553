import { renderHoldingsTab, VODAFONE } from '../support/holdingSteps';
import { expectLabel } from '../support/screenSteps';

test('acceptance check 6: offline, a stock uses its cached price and shows "Price as of" with the time', async () => {
  const { priceSource } = await renderHoldingsTab([VODAFONE], {
    beforeLaunch: services => {
      services.clock.advance(60 * 60_000);
      services.connectivity.setConnected(false);
      services.priceSource.setPrice({
        kind: 'stock',
        ticker: 'VOD',
        priceGbp: '0.8',
      });
    },
  });

  await expectLabel('Vodafone, 12,000 VOD · Price as of 08:15, £8,640');
  expect(priceSource.requests).toEqual([]);
});
